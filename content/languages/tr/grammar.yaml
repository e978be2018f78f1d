labels:
  DEFINITE: belirli tanımlık
  INDEFINITE: bir, belirsiz
  SINGULAR: tekil
  PLURAL: çoğul
  DUAL: ikil
  MASCULINE: eril
  FEMININE: dişil
  NEUTER: nötr
  COMMON_GENDER: ortak cins
  ANIMATE: canlı
  INANIMATE: cansız
  NOUN_CLASS: isim sınıfı
  CLASSIFIER: sayma sözcüğü
  FIRST_PERSON: birinci kişi
  SECOND_PERSON: ikinci kişi
  THIRD_PERSON: üçüncü kişi
  INCLUSIVE: dinleyen dâhil
  EXCLUSIVE: dinleyen hariç
  SUBJECT: özne
  OBJECT: nesne
  TOPIC: konu
  FOCUS: odak
  EMPHASIS: vurgu
  CONTRAST: karşıtlık
  NOMINATIVE: yalın hâl
  ACCUSATIVE: belirtme hâli
  GENITIVE: tamlayan hâli
  DATIVE: yönelme hâli
  INSTRUMENTAL: araç hâli
  LOCATIVE: bulunma hâli
  PREPOSITIONAL: edat hâli
  ABLATIVE: ayrılma hâli
  VOCATIVE: seslenme hâli
  PARTITIVE: kısmilik hâli
  ERGATIVE: eden hâli
  OBLIQUE: dolaylı hâl
  COMITATIVE: birliktelik hâli
  ABESSIVE: yokluk hâli
  INESSIVE: içinde
  ELATIVE: içinden
  ILLATIVE: içine
  ADESSIVE: üstünde, yanında
  ALLATIVE: yaklaşma hâli
  SUPERESSIVE: üzerinde
  SUBLATIVE: üzerine
  DELATIVE: üzerinden, hakkında
  ESSIVE: olarak
  TRANSLATIVE: dönüşme hâli
  TERMINATIVE: sınır hâli
  POSSESSIVE: iyelik
  CONSTRUCT: tamlanan biçimi
  EZAFE: tamlama ünlüsü
  PRESENT: şimdiki zaman
  PAST: geçmiş zaman
  FUTURE: gelecek zaman
  PERFECT: yakın geçmiş
  PAST_PERFECT: önceki geçmiş
  IMPERFECT: sürekli geçmiş
  AORIST: basit geçmiş
  PROGRESSIVE: sürmekte olan
  HABITUAL: alışkanlık
  PERFECTIVE: tamamlanmış
  IMPERFECTIVE: süren veya yinelenen
  EXPERIENTIAL: geçmiş deneyim
  RESULTATIVE: sonuç
  DURATIVE: süren durum
  CHANGE_OF_STATE: yeni durum
  DIRECTIONAL: yön
  INDICATIVE: haber kipi
  SUBJUNCTIVE: dilek kipi
  CONDITIONAL: şart kipi
  IMPERATIVE: emir kipi
  JUSSIVE: buyrum kipi
  OPTATIVE: istek kipi
  VOLITIONAL: niyet
  NECESSITATIVE: gereklilik
  POTENTIAL: yeterlilik
  EVIDENTIAL: duyum veya çıkarım
  PRESUMPTIVE: tahmin
  INFINITIVE: mastar
  SUPINE: supinum
  STEM: gövde
  PARTICIPLE: sıfat-fiil
  GERUND: fiilimsi
  CONVERB: zarf-fiil
  VERBAL_NOUN: isim-fiil
  ATTRIBUTIVE: niteleme biçimi
  ADVERBIAL: zarf biçimi
  PASSIVE: edilgen
  CAUSATIVE: ettirgen
  REFLEXIVE: dönüşlü
  RECIPROCAL: birbirini
  APPLICATIVE: biri için yapma
  ACTOR_VOICE: yapan odakta
  OBJECT_VOICE: nesne odakta
  LOCATIVE_VOICE: hedef odakta
  COMPARATIVE: daha
  SUPERLATIVE: en
  FAMILIAR: samimi
  POLITE: kibar
  HONORIFIC: saygılı
  HUMBLE: alçak gönüllü
  SOFTENER: yumuşatma sözcüğü
  QUESTION: soru
  RELATIVE: ilgi sözcüğü
  LINKER: bağlayıcı
  QUOTATIVE: aktarma sözcüğü
  NOMINALIZER: isimleştirici
  NEGATIVE: olumsuz
  AUXILIARY: yardımcı fiil
  COPULA: ek fiil
  PLACEHOLDER: yer tutucu
  IMPERSONAL: kişisiz
  PARTICLE: parçacık
  PART: öbür parça
notes:
  subject-first: Özne genellikle cümlenin başında yer alır; böylece kimden ya da neden söz edildiği hemen anlaşılır.
  subject-before-verb: "Özne fiilden önce gelir: önce kim ya da ne olduğu, sonra ne yaptığı söylenir."
  subject-after-verb-second: Cümle başka bir ögeyle başlarsa fiil ikinci sıradaki yerini korur, özne fiilin arkasına geçer.
  subject-after-verb: Önce fiil söylenir; ardından gelen özne kimden ya da neden söz edildiğini belirtir.
  subject-after-verb-in-question: Soruda özne fiilin, yardımcı fiil varsa onun arkasına geçer.
  subject-before-complement: Önce kişi ya da şey, sonra onun ne ya da nasıl olduğu söylenir.
  subject-after-complement: Önce nitelik, ardından nitelenen kişi ya da şey söylenir.
  new-subject-last: Dinleyen için yeni bir bilgi olan özne sona bırakılır.
  existing-thing-after-verb: Bir şeyin var olduğu anlatılırken önce fiil, sonra o şey söylenir.
  placeholder-subject: $1 fiilin yanında öznenin yerini doldurur ama kendisi hiçbir şeyi karşılamaz.
  verb-after-subject: "Fiil özneden sonra gelir: önce kimden ya da neden söz edildiği, sonra ne yaptığı ya da ne olduğu söylenir."
  verb-second: Ana cümlede, başta hangi öge olursa olsun, fiil ikinci sırada yer alır.
  verb-last: Fiil cümlenin sonunda yer alır. Kim, ne, nerede, ne zaman bilgilerinin hepsi ondan önce gelir.
  verb-last-after: $1 kullanıldığında fiil kendi cümlesinin sonuna gider.
  verb-last-in-subclause: Yan cümlede fiil sona gider.
  verb-first: "Cümle genellikle fiille başlar: önce ne olduğu, sonra kimlerle ilgili olduğu söylenir."
  verb-first-no-subject: Burada özne söylenmediği için cümle doğrudan fiille başlayabilir.
  verb-first-after-clause: Baştaki yan cümle ilk sırayı doldurduğu için ana fiil hemen onun ardından gelir.
  verb-first-in-question: Fiille başlamak, evet ya da hayır diye cevaplanacak bir soru sorulduğunu gösterir.
  verb-first-in-command: Emir cümlesi fiille başlar; böylece dinleyen ne yapacağını hemen duyar.
  verb-after-question-word: Soru ifadesi başta yer alır, fiil de hemen ardından gelir.
  verb-after-opener: Baştaki öge çıkış noktasını belirler; ardından gelen fiil ne olduğunu anlatır.
  verb-after-linker: Cümle bağlaçla başlar, fiil de düz cümlede olduğu gibi ardından gelir.
  verb-before-object: Önce fiil, sonra onun anlamını tamamlayan sözcükler gelir.
  verb-after-object: Önce fiilin anlamını tamamlayan sözcükler, sonra fiil gelir.
  verb-before-clause: Önce fiil gelir ve sözü, düşünceyi tamamlayan yan cümleye bağlar.
  verb-before-new-subject: Cümle yeni birini ya da bir şeyi tanıtıyorsa fiil önce gelir ve sözü ona getirir.
  verb-before-subject-after: Cümle $1 ile başladığında fiil öznenin önüne geçer.
  verb-first-in-condition: Fiilin başa alınması bu cümlenin bir koşul olduğunu gösterir; bağlaca gerek kalmaz.
  verb-after-experiencer: Önce hisseden, ihtiyaç duyan ya da sahip olan kişi, sonra fiil gelir.
  second-verb-last: Fiilin yalnızca ilk parçası önde durur. Gerisi cümlenin sonuna gider.
  second-verb-follows: İlk fiil önde durur, anlamını tamamlayan parça ondan sonra gelir.
  helper-before-verb: Yardımcı fiil, eylemi bildiren fiilden önce gelir.
  helper-after-verb: Önce eylem söylenir. Ardından gelen yardımcı fiil zaman, yeterlilik, gereklilik ya da tutum anlamı katar.
  main-verb-before-helper: Eylemi bildiren fiil, yardımcı fiilden önce gelir.
  verbs-together: Fiilin parçaları yan yana durur ve bir bütün oluşturur.
  verbs-in-time-order: "Art arda gelen fiiller olayların sırasını izler: önce olan önce söylenir."
  result-after-verb: Önce eylem, sonra onun sonucunu ya da yönünü bildiren sözcük gelir.
  object-after-verb: "Nesne fiilden sonra gelir: önce eylem, sonra ondan etkilenen kişi ya da şey söylenir."
  object-before-verb: "Nesne fiilden önce gelir: önce etkilenen kişi ya da şey, sonra eylem söylenir."
  object-between-verbs: Fiilin iki parçası bir çerçeve oluşturur, nesne de bunların arasına girer.
  object-after-subject: Eylemi yapan, genellikle etkilenen kişiden ya da şeyden önce söylenir.
  object-after-receiver: Önce kime verildiği, sonra ne verildiği söylenir.
  object-before-verb-with: $1 nesneyi fiilin önüne alır; fiil de o nesneye ne yapıldığını anlatır.
  receiver-before-object: Alan kişi, verilen, gösterilen ya da anlatılan şeyden önce söylenir.
  receiver-after-object: Önce verilen şey, sonra kime verildiği söylenir.
  receiver-after-verb: Eylemin yöneldiği kişi fiilden sonra gelir.
  receiver-before-verb: Eylemin yöneldiği kişi fiilden önce söylenir.
  pronoun-before-verb: İsim fiilden sonra gelecek olsa bile kısa, vurgusuz zamir fiilin önünde durur.
  pronoun-attached-after-verb: Fiilin bu biçiminde kısa zamir fiilden sonra gelir ve ona yaslanır.
  pronoun-early: Kısa zamir zaten bilinen bir şeyi karşıladığı için yeni bilgilerden önce gelir.
  clitic-second: Kısa, vurgusuz sözcükler cümlenin başına gelemez. İlk sözcüğün ya da öbeğin hemen ardında yer alır.
  clitic-cluster: Kısa, vurgusuz sözcükler önceki sözcüğe yaslanır ve değişmez bir sırayla dizilir.
  complement-after-verb: Birinin ya da bir şeyin ne olduğu veya neye dönüştüğü fiilden sonra söylenir.
  complement-before-verb: Birinin ya da bir şeyin ne olduğu veya neye dönüştüğü fiilden önce söylenir.
  complement-after-subject: Ne ya da nasıl olduğunu anlatan söz, ilgili kişiden ya da şeyden sonra gelir.
  complement-first: Nitelik, konuşanın asıl söylemek istediği şey olarak cümlenin başında yer alır.
  complement-after-object: Önce nesne, sonra onun ne olduğu, neye dönüştüğü ya da nasıl adlandırıldığı söylenir.
  topic-first: Cümlede önce konu belirtilir, sonra onunla ilgili bir şey söylenir.
  topic-before-comment: Başta ortamı belirten başka sözcükler olsa bile konu, hakkında söylenenlerden önce gelir.
  subject-after-topic: Konu çerçeveyi çizer; ardından gelen özne bu çerçevede kimin ya da neyin öne çıktığını belirtir.
  focus-before-verb: Yeni ya da en önemli bilgi fiilin hemen önünde yer alır.
  verb-after-focus: Fiil, asıl vurguyu taşıyan sözcüklerin hemen ardından gelir.
  focus-last: Bilinenler önce söylenir; yeni ya da önemli olan sona bırakılır.
  emphasis-first: Bir ögeyi başa almak onu vurgular ya da başka bir şeyle karşı karşıya getirir.
  experiencer-first: Hisseden, ihtiyaç duyan ya da sahip olan kişi, cümlenin öznesi olmasa da başta gelir.
  experiencer-before-verb: İlgili kişi; duygusunu, ihtiyacını ya da sahip olduğu şeyi bildiren sözcükten önce söylenir.
  experiencer-after-verb: Önce duygu, ihtiyaç ya da durum, sonra ilgili kişi gelir.
  thing-after-experiencer: Önce kişi, ardından sahip olduğu, sevdiği ya da ihtiyaç duyduğu şey söylenir.
  doer-after-verb: Cümlenin konusu başka bir şey olsa bile eylemi yapan, fiilden sonra gelir.
  doer-before-verb: Eylemi yapan, cümlenin öznesi olmasa da fiilden önce gelir.
  time-first: Zaman ifadesi cümlenin başına gelerek sonraki her şeyin çerçevesini çizebilir.
  time-before-verb: Önce zaman belirtilir, sonra ne olduğu ya da durumun nasıl olduğu söylenir.
  time-after-verb: Zaman ifadesi, çerçeve çizmek için öne alınmadıkça fiilden sonra gelir.
  time-after-subject: Zaman ifadesi, söz edilen kişinin ya da şeyin hemen ardından gelir.
  time-before-place: İkisi de belirtiliyorsa zaman genellikle yerden önce gelir.
  frequency-before-verb: Sıklık ya da “henüz, çoktan” gibi anlamlar bildiren kısa sözcükler asıl fiilden önce gelir.
  frequency-after-verb: Sıklık ya da “henüz, çoktan” gibi anlamlar bildiren kısa sözcükler çekimli fiilden sonra gelir.
  duration-after-verb: Bir şeyin ne kadar sürdüğü ya da kaç kez olduğu fiilden sonra söylenir.
  place-first: Yer ifadesi cümlenin başına gelerek orada bulunanların ya da olanların çerçevesini çizebilir.
  place-after-verb: Önce fiil gelir; nerede, nereye ya da nereden bilgisi onu izler.
  place-before-verb: Nerede, nereye ya da nereden bilgisi fiilden önce söylenir.
  place-before-time: "Yer genellikle zamandan önce gelir: önce nerede, sonra ne zaman."
  place-after-subject: Önce kişi ya da şey, sonra yer söylenir.
  destination-after-verb: Varılan yer, eylemin sonucu olarak fiilden sonra gelir.
  manner-after-verb: Önce eylem söylenir; nasıl, neden, ne kadar ya da kiminle yapıldığı sonra eklenir.
  manner-before-verb: Nasıl, neden, ne kadar ya da kiminle bilgisi fiilden önce söylenir.
  manner-after-object: Fiille nesnesi yan yana durur, ayrıntılar onlardan sonra gelir.
  manner-first: Bir neden ya da durum, sonrasına zemin hazırlamak üzere cümlenin başına gelebilir.
  detail-before-description: Bir niteliği derecelendiren ya da sınırlayan sözcükler ondan önce gelir.
  detail-after-description: Önce nitelik, sonra onu derecelendiren ya da sınırlayan sözcükler söylenir.
  detail-between-verbs: Eylemin ayrıntıları, fiilin iki parçasının oluşturduğu çerçevenin içine girer.
  coverb-before-verb: $1 ile kurulan öbek zemin hazırladığı için asıl eylemden ya da nitelikten önce gelir.
  standard-before-adjective: Önce neyle karşılaştırıldığı, sonra karşılaştırılan nitelik söylenir.
  standard-after-adjective: Önce nitelik, sonra neyle karşılaştırıldığı söylenir.
  long-phrase-last: Uzun bir öbek ya da sonradan akla gelen bir söz sona bırakılabilir; böylece cümlenin çekirdeği bölünmez.
  question-word-first: Soru sözcüğü cümlenin başında yer alır; böylece ne sorulduğu hemen anlaşılır.
  question-word-in-place: Soru sözcüğü başa alınmaz. Cevap nerede duracaksa orada durur.
  question-word-before-verb: Soru sözcüğü, asıl vurgunun düştüğü yerde, fiilin hemen önünde durur.
  question-particle-first: $1 cümlenin başına gelir ve onu soruya çevirir.
  question-particle-last: Sondaki $1 soru sorulduğunu gösterir. Öteki sözcüklerin sırası değişmez.
  question-particle-after-focus: $1 cümleyi soru yapar ve sorulan sözcüğün hemen ardından gelir.
  negation-before-verb: Olumsuzluk sözcüğü, olumsuz yaptığı fiilden önce gelir.
  negation-after-verb: Olumsuzluk sözcüğü çekimli fiilden sonra gelir.
  negation-before-verb-in-subclause: Yan cümlede olumsuzluk sözcüğü fiilin önüne geçer.
  negation-before-denied: Olumsuzluk sözcüğü, olumsuz yaptığı ögenin hemen önünde durur.
  negation-after-denied: Önce şey ya da nitelik söylenir, ardından olumsuzluk sözcüğü gelir.
  negation-first: Olumsuzluk sözcüğü cümlenin başına gelir ve sonrasını olumsuz yapar.
  negation-last: Olumsuzluk sözcüğü sona gelir ve öncesinde söyleneni olumsuz yapar.
  verb-after-negation: Önce olumsuzluk sözcüğü, ardından olumsuz yaptığı fiil gelir.
  adverb-before-verb: Anlamı sınırlayan ya da ona renk katan kısa sözcük, eylemden ya da nitelikten önce gelir.
  adverb-after-verb: Anlamı sınırlayan ya da ona renk katan kısa sözcük, çekimli fiilden sonra gelir.
  comment-first: Konuşanın cümlenin bütününe bakışını yansıtan bir sözcük başa gelebilir.
  particle-first: $1 cümlenin başında durur ve ardından ne tür bir söz geleceğini haber verir.
  particle-second: $1 cümlenin başına gelemez. İlk sözcüğü ya da öbeği izler.
  particle-last: $1 sona gelir ve öncesinde söylenen her şeye renk katar.
  particle-before-focus: $1 öne çıkardığı sözcüklerin hemen önünde durur. Yeri değişirse anlam da değişir.
  particle-after-focus: $1 öne çıkardığı sözcüklerin hemen ardında durur. Yeri değişirse anlam da değişir.
  marker-before-verb: $1 fiilden önce gelerek eylemin ne zaman olduğunu ya da hangi aşamada bulunduğunu gösterir.
  marker-after-verb: $1 fiilden sonra gelerek eylemin bittiğini, sürdüğünü ya da henüz başlamadığını gösterir.
  response-first: Selam, tepki ya da kısa cevap başta, ardından gelen cümlenin dışında yer alır.
  address-first: Söze dinleyenin adıyla başlamak onun dikkatini çeker. Bu ad cümlenin dışında kalır.
  address-last: Dinleyenin adı, söz bittikten sonra sona eklenebilir.
  courtesy-before-verb: Nezaket sözcüğü fiilden önce gelir ve isteği daha baştan yumuşatır.
  courtesy-last: Sondaki nezaket sözcüğü bütün cümleyi kibarlaştırır.
  tag-last: Sona eklenen kısa soru, dinleyenden onay ister.
  aside-after-phrase: Ara söz, açıkladığı sözcüklerden sonra gelir. Cümle onsuz da tamdır.
  fragment-alone: Kısa bir cevap ya da ünlem için tam cümle gerekmez. Gerisi durumdan anlaşılır.
  linker-first: Bağlaç kendi cümlesinin başında durur ve onun geri kalanla ilişkisini gösterir.
  linker-last: Bağlayıcı sözcük yan cümlenin sonuna gelir ve onu bütünüyle cümlenin geri kalanına bağlar.
  linker-between-clauses: Bu sözcük eş değerde iki cümleyi bağlar ve aralarında durur. Her cümle kendi sırasını korur.
  linker-opens-sentence: Baştaki bağlaç bu cümleyi daha önce söylenene bağlar.
  linker-after-subject: Bu bağlaç cümlenin içinde, söz edilen kişiden ya da şeyden sonra yer alır.
  linker-after-verb: Bu bağlaç cümlenin başında değil, fiilden sonra yer alır.
  linker-before-verb: Bu bağlaç, bağladığı eylemden ya da nitelikten önce gelir.
  linker-takes-first-place: $1 cümlesinde ilk sırayı doldurduğu için fiil hemen ardından gelir.
  correlative-opens-main: $1 önceki cümleye gönderme yapar ve ondan çıkan sonucu başlatır.
  relative-word-first: İsme gönderme yapan sözcük, görevi ne olursa olsun niteleyen cümlenin başında yer alır.
  relative-after-noun: Önce kişi ya da şey söylenir. Onu niteleyen cümle ardından gelir.
  relative-before-noun: Önce niteleyen cümlenin tamamı, ardından nitelenen isim gelir.
  clause-before-main: Arka planı veren yan cümle önce gelir ve sözü asıl yargıya getirir.
  clause-after-main: Önce asıl yargı söylenir; bu yan cümle ardından gelerek onu açıklar ya da tamamlar.
  content-before-verb: Önce söylenen, düşünülen ya da istenen şey, sonra bunu aktaran fiil gelir.
  content-after-verb: Söylenen, düşünülen ya da istenen şey, onu aktaran fiilden sonra gelir.
  quotative-after-quote: $1 aktarılan sözü ya da düşünceyi, sesli bir tırnak işareti gibi kapatır.
  converb-before-main: Bu fiil, yan cümlesini bağlayıcı bir biçimle bitirir ve asıl eylemin daha sonra geleceğini gösterir.
  infinitive-last: Mastar, kendisine bağlı bütün sözcüklerden sonra, öbeğin sonunda yer alır.
  infinitive-first: Fiilin bu biçimi ayrı bir özne istemez. Öbeğin başında durur, ayrıntılar ardından gelir.
  reporting-verb-after-quote: Aktarılan sözden sonra, söyleme fiili konuşandan önce gelir.
  adjective-before-noun: Sıfat, nitelediği isimden önce gelir.
  adjective-after-noun: Önce isim, ardından onu niteleyen sözcük gelir.
  word-before-noun: $1 bağlı olduğu isimden önce gelir.
  word-after-noun: $1 bağlı olduğu isimden sonra gelir.
  word-before-word: Birlikte kullanıldıklarında önce $1, sonra $2 gelir.
  owner-before-thing: Önce sahibi, sonra ona ait olan şey söylenir.
  owner-after-thing: Önce şey, sonra kime ait olduğu söylenir.
  definite-known: $1 hangi kişiden ya da şeyden söz edildiğini dinleyenin bildiğini gösterir.
  indefinite-new: $1 dinleyenin henüz bilmediği bir kişiyi ya da şeyi tanıtır.
  definite-ending: Belirli, bilinen bir şeyden söz edildiği ayrı bir sözcükle değil, ekle gösterilir.
  definite-for-general: Bir türün tamamını ya da genel bir kavramı anlatan isim belirli biçimde kullanılır.
  definite-repeated: İsim belirliyse onu niteleyen sözcük de belirlilik işareti alır.
  no-article: Belli bir şeyi değil de bir görevi, maddeyi ya da türü anlatan isim tanımlık almaz.
  partitive-amount: $1 bir şeyin tamamını değil, belirsiz bir miktarını gösterir.
  article-agrees: Tanımlık, bağlı olduğu isme göre biçim değiştirir.
  adjective-agrees: Sıfat, nitelediği kişiye ya da şeye göre biçim değiştirir.
  adjective-ending-after: "Sıfatın alacağı ek, önündeki sözcüğe bağlıdır. Buradaki sözcük: $1."
  adjective-is-verb: Sıfat tek başına fiil gibi kullanılabilir; bu yüzden ayrıca “olmak” fiili gerekmez.
  word-agrees-with: $1 biçimini $2 sözcüğünden alır ve o değiştikçe değişir.
  noun-gender: "$1 sözcüğünün cinsi: $2. Ona bağlı sözcükler de buna uymalıdır."
  noun-class-agrees: $1 ismi belli bir sınıfa aittir; onunla ilgili sözcükler de o sınıfın ekini alır.
  things-plural-as-singular: Çoğul isim insanları değil de şeyleri anlatıyorsa ona uyan sözcükler tekil kalır.
  plural-form: Birden fazlası kastedildiği için sözcük çoğul biçimini alır.
  plural-with: $1 birden fazlasının kastedildiğini gösterir.
  word-never-changes: Bu kullanımda $1 hep aynı kalır, başka sözcüklere göre değişmez.
  doubling: Bir sözcüğü yinelemek çeşitlilik ya da tekrar bildirebilir, anlamı güçlendirebilir ya da hafifletebilir.
  singular-after-number: Sayı ya da miktar sözcüğü çokluğu zaten bildirdiği için isim tekil kalır.
  number-takes-form: "$1 ile birlikte, sayılan ya da ölçülen şey şu biçimi alır: $2."
  dual-for-two: Tam iki kişi ya da şey için çoğuldan farklı, ayrı bir biçim vardır.
  classifier-needed: Bir şeyi sayarken ya da gösterirken $1 gibi bir sayma sözcüğü eklenir.
  classifier-for-noun: "Her tür varlığın kendi sayma sözcüğü vardır: $2 için $1 kullanılır."
  preposition-takes-case: "$1 sözcüğünden sonra isim ve ona bağlı sözcükler şu biçimi alır: $2."
  postposition-takes-case: "$1 isimden sonra gelir ve o isim şu biçimi alır: $2."
  verb-takes-case: "$1 sözcüğünü tamamlayan kişi ya da şey şu biçimi alır: $2. İkisini birlikte öğrenin."
  subject-case: "Özne, nerede durursa dursun görevini belli eden şu biçimi alır: $1."
  object-case: "Eylemden etkilenen kişi ya da şey şu biçimi alır: $1."
  receiver-case: "Kendisine bir şey verilen, gösterilen ya da söylenen kişi şu biçimi alır: $1."
  owner-case: "Bir şeyin sahibini bildiren sözcük şu biçimi alır: $1."
  experiencer-case: "Hisseden, ihtiyaç duyan ya da sahip olan kişi şu biçimi alır: $1."
  complement-case: "Bu fiille, birinin ne olduğunu ya da neye dönüştüğünü bildiren sözcük şu biçimi alır: $1."
  location-case: "Bir şeyin nerede bulunduğunu ya da olduğunu söylemek için şu biçim kullanılır: $1."
  destination-case: "Hareketin nereye yöneldiğini söylemek için şu biçim kullanılır: $1."
  source-case: "Bir şeyin nereden başladığını ya da geldiğini söylemek için şu biçim kullanılır: $1."
  means-case: "İşin hangi araçla, taşıtla ya da kiminle yapıldığını bildiren sözcük şu biçimi alır: $1."
  time-case: "Bu tür zaman ifadeleri şu biçimi alır: $1."
  negation-case: "Olumsuz cümlede, olmayan ya da yadsınan şey şu biçimi alır: $1."
  address-form: Birine seslenirken ya da hitap ederken adı veya unvanı özel bir biçim alır.
  specific-object-marked: Belirli bir nesne kastediliyorsa nesne işaretlenir; herhangi biri kastediliyorsa yalın kalır.
  animate-object: İnsan ya da hayvan olan nesne, cansız nesneden farklı işaretlenir.
  whole-or-partial-object: Nesnenin biçimi, eylemin onun tamamını mı kapsadığını yoksa kısmi ya da yarım mı kaldığını gösterir.
  ergative-doer: Bu tür fiillerde eylem tamamlanmışsa eylemi yapan özel bir işaret alır.
  topic-marker: $1 cümlenin konusunu gösterir. Cümlenin gerisi onun hakkında bir şey söyler.
  subject-marker: $1 özneyi, yani eylemi yapanı, var olanı ya da niteleneni gösterir.
  object-marker: $1 nesneyi, yani eylemden etkilenen kişiyi ya da şeyi gösterir.
  receiver-marker: $1 bir şeyin kime verildiğini ya da kimin için yapıldığını gösterir.
  place-marker: $1 birinin ya da bir şeyin bulunduğu yeri gösterir.
  action-place-marker: $1 bir şeyin yalnızca bulunduğu yeri değil, eylemin gerçekleştiği yeri gösterir.
  destination-marker: $1 hareketin nereye yöneldiğini gösterir.
  source-marker: $1 bir şeyin nereden başladığını ya da geldiğini gösterir.
  time-marker: $1 bir şeyin ne zaman olduğunu gösterir.
  means-marker: $1 kullanılan aracı, taşıtı ya da yöntemi gösterir.
  position-noun: $1 bir konum bildirir ve isme bağlanarak bir şeyin tam nerede olduğunu anlatır.
  modifier-linker: $1 niteleyen sözü nitelenen sözcüğe bağlar.
  possession-with: $1 sahibi, ona ait olan şeye bağlar.
  possessive-ending: Bir şeyin kime ait olduğunu, sonuna gelen ek gösterir.
  possessive-agrees: İyelik sözcüğü, sahip olunan şeye göre biçim alır.
  own-possessive: Sahip, aynı cümlenin öznesiyse $1 kullanılır.
  ezafe-link: İsme eklenen bir ünlü, onu ardından gelen sıfata ya da sahibine bağlar.
  construct-state: "İki isim bir tamlama kurar: önce şey, sonra sahibi gelir. Yalnızca sonuncusu tanımlık alabilir."
  pronoun-in-word: Zamir burada ayrı durmaz, başka bir sözcüğün içinde yer alır.
  pronoun-repeats-noun: $1 cümlenin başka bir yerinde de geçen kişiyi ya da şeyi gösterir. Bu yapıda ikisi birlikte kullanılır.
  reflexive-verb: Fiil bu anlamda, özneye gönderme yapan $1 ile birlikte kullanılır.
  inclusive-we: "İkisi de “biz” demektir: $1 dinleyeni kapsar, $2 ise kapsamaz."
  verb-agrees: Fiil, öznesine göre biçim değiştirir.
  verb-agrees-gender: Fiilin bu biçimi öznenin cinsini de gösterir.
  verb-agrees-with-object: Bu yapıda fiil, eylemi yapana değil, eylemden etkilenen şeye uyar.
  verb-form-after: "$1 sözcüğünden sonra fiil şu biçimi alır: $2."
  verb-form-before: "$1 sözcüğünden önce fiil şu biçimi alır: $2."
  plain-verb-with: $1 ile kullanılan fiil yalın kalır, ona hiçbir şey eklenmez.
  one-verb-changes: Kişiyi ve zamanı fiillerden yalnızca biri gösterir. Öbürünün biçimi değişmez.
  verb-linker: $1 fiili, bağlı olduğu sözcükle birleştirir.
  auxiliary-forms-tense: "$1 yardımcı fiili asıl fiille birleşerek şu biçimi oluşturur: $2."
  auxiliary-choice: "Geçmiş zamanda her fiilin kendi yardımcı fiili vardır: $1 için $2 kullanılır."
  helper-carries-tense: Soru ve olumsuz cümlelerde $1 yardımcı fiili gerekir; zamanı asıl fiilin yerine o gösterir.
  negative-verb: "$1 olumsuz bir fiildir: hem fiil görevi görür hem de olumsuzluk bildirir."
  negative-in-verb: Olumsuzluk fiilin içinde yer aldığı için ayrı bir sözcük gerekmez.
  negative-concord: $1 tek başına olumsuzluk bildirmez. Fiil de olumsuz olmalıdır.
  single-negative: $1 cümleyi zaten olumsuz yaptığı için ikinci bir olumsuzluk eklenmez.
  split-verb: $1 iki parçalı tek bir fiildir; parçaları cümlede birbirinden ayrı durabilir.
  light-verb: $1 başka bir sözcükle birleşerek tek bir fiil oluşturur. Anlamı öbür sözcük taşır.
  compound-verb-nuance: $1 başka bir fiilden sonra gelince kendi anlamını yitirir; tamamlanmayı, yönü ya da işin kimin yararına olduğunu gösterir.
  perfective-for-whole: Fiilin bu biçimi eylemi tek ve tamamlanmış bir bütün olarak sunar.
  imperfective-for-ongoing: Fiilin bu biçimi eylemi, sonuna bakmadan, süren ya da yinelenen bir iş olarak sunar.
  perfect-for-result: Bu biçim, olup bitmiş ama etkisi şimdi de süren bir şeyi anlatır.
  present-for-habit: Fiilin bu biçimi düzenli olarak yapılan ya da genel olarak doğru olan şeyleri anlatır.
  present-for-future: Zaman cümlenin geri kalanından anlaşılıyorsa şimdiki zaman gelecek için de kullanılır.
  present-for-continuing: Önceden başlayıp hâlâ süren bir şey şimdiki zamanla anlatılır.
  tense-matches-time: Fiilin zamanı, cümlenin geri kalanında belirtilen zamana uymalıdır.
  new-situation: $1 durumun değiştiğini, artık eskisi gibi olmadığını gösterir.
  lasting-state: $1 bir eylemin ardından ortaya çıkan ve süren durumu gösterir.
  subjunctive-for-unreal: Gerçek olarak bildirilmeyip istenen, kuşku duyulan ya da hayal edilen şeyler için fiil özel bir biçim alır.
  hearsay-form: Fiilin bu biçimi, konuşanın olayı görmediğini, duyduğunu ya da sonradan anladığını gösterir.
  linking-verb-form: $1 biçimi bu eylemi sonraki fiile bağlar; ikisinin de zamanını o fiil gösterir.
  motion-verb-kind: Gitme fiilleri, nasıl gidildiğine ya da bir kez mi çok kez mi gidildiğine göre değişir. Burada $1 gerekir.
  actor-voice: Fiilin bu biçimi, eylemi yapanı cümlenin merkezine koyar.
  object-voice: Fiilin bu biçimi, eylemden etkilenen kişiyi ya da şeyi cümlenin merkezine koyar.
  transitive-pair: Kendiliğinden olan bir şey için $1, birinin yaptığı bir şey için $2 kullanılır.
  be-for-identity: $1 birinin kim, bir şeyin ne olduğunu bildirir.
  be-for-state: $1 birinin ya da bir şeyin ne olduğunu değil, nasıl ya da nerede olduğunu bildirir.
  animate-or-thing: Canlılar için $1, cansızlar için $2 kullanılır.
  vowel-harmony: Ekin ya da parçacığın ünlüsü, kendinden önceki ünlülere uyarak değişir.
  form-by-next-sound: $1 biçimi, sonraki sözcüğün ilk sesine göre seçilir.
  form-by-previous-sound: $1 biçimi, kendinden önceki son sese göre seçilir.
  stem-changes: $1 sözcüğünün yalnızca sonu değil, içi de değişir; bu yüzden biçimlerini tek tek öğrenin.
  contraction: $1 ile $2 yan yana gelince kaynaşıp tek sözcük olur.
  polite-you: $1 bir yabancıya ya da büyüğe olduğu gibi saygıyla hitap etmeye yarar.
  polite-ending: $1 anlamı değiştirmeden dinleyene karşı nezaket gösterir.
  honorific-form: $1 söz edilen kişiye saygı gösterir. Kendiniz için kullanmayın.
  humble-form: $1 kendi tarafınızdan alçak gönüllülükle söz ederek karşınızdakini yüceltir.
  kin-term-as-pronoun: "İnsanlara yaşlarına ve yakınlıklarına uygun bir sözcükle hitap edilir. Buradaki sözcük: $1."
  subject-in-verb: Fiilin biçimi kişiyi zaten gösterdiği için özne zamiri yalnızca vurgu amacıyla eklenir.
  left-unsaid: Durumdan anlaşılan kişi ya da şey ayrıca söylenmez.
  no-verb-be: Burada “olmak” fiili gerekmez. İki ögeyi yan yana getirmek cümle kurmaya yeter.
  time-from-context: Fiil zamana göre değişmez. Eylemin ne zaman olduğu zaman sözcüklerinden ya da durumdan anlaşılır.
  impersonal-no-subject: Bu cümle, yapanı olmayan bir durumu anlattığı için öznesizdir.
  no-linker-needed: Cümleler yalnızca yan yana durur. Aralarındaki ilişki sıralarından ve anlamlarından anlaşılır.
  word-needed: Bu yapı $1 olmadan eksik kalır.
  word-not-needed: Öteki sözcükler bu işi zaten gördüğü için $1 fazladır.
  fixed-pair: "$1 ile $2 birlikte kullanılır: biri öbürünü gerektirir."
  fixed-expression: $1 kalıplaşmış bir sözdür. Sözcüklerini ve sırasını değiştirmeden bütün olarak öğrenin.
  verb-takes-preposition: $1 kendisini tamamlayan ögeye $2 ile bağlanır. İkisini birlikte öğrenin.
  verb-takes-direct-object: $1 nesnesini, araya bir sözcük girmeden doğrudan alır.
  word-for-this-sense: Bu anlam için $1 gerekir. Ona benzeyen $2 başka durumlarda kullanılır.
  form-needed: "Bu yapı şu biçimi gerektirir: $1."
  form-matches-speaker: Bu sözcük konuşana, örneğin kadın ya da erkek oluşuna göre değişir.
  form-matches-listener: "Biçim, hitap edilene uymalıdır: cinsiyetine, kaç kişi olduğuna ve onu ne kadar tanıdığınıza."
  negation-with: Bu tür cümleler $1 ile olumsuz yapılır.
  negation-around-verb: "Olumsuzluk iki parçalıdır: $1 fiilden önce, $2 fiilden sonra gelir."
  question-with: $1 eklenince cümle, evet ya da hayır diye cevaplanan bir soruya dönüşür.
  question-by-intonation: Soru, düz cümlenin sırasını koruyabilir. Soru olduğu yalnızca tonlamadan ya da soru işaretinden anlaşılır.
  question-by-alternatives: Soru, $1 örneğindeki gibi olumluyla olumsuzu birlikte söyleyerek sorulur.
  have-with: "$1 birinin bir şeye sahip olduğunu bildirir: sahip olan özne, sahip olunan ise nesnedir."
  have-as-existence: Sahiplik, $1 kullanılıp o şeyin sahibinde ya da sahibi için var olduğu söylenerek anlatılır.
  existence-with: $1 bir şeyin var olduğunu ya da bir yerde bulunduğunu bildirir.
  absence-with: $1 bir şeyin bulunmadığını ya da birinin ona sahip olmadığını bildirir.
  like-with: $1 kullanıldığında seven kişi özne, sevilen şey ise nesnedir.
  liked-thing-is-subject: $1 kullanıldığında özne, seven ya da isteyen kişi değil, sevilen ya da istenen şeydir.
  want-with: $1 birinin neye sahip olmak ya da ne yapmak istediğini bildirir.
  command-form: Birine ne yapacağını söylemek için emir kipi kullanılır. Dinleyeni ayrıca belirtmek gerekmez.
  negative-command-with: Birine bir şeyi yapmamasını söylemek için $1 kullanılır.
  suggestion-with: $1 bir şeyi birlikte yapmayı önerir.
  ability-with: $1 birinin bir şeyi yapabildiğini bildirir.
  skill-or-possibility: Öğrenilmiş bir beceri için $1, koşulların elverdiği bir şey için $2 kullanılır.
  past-with: $1 eylemin olup bittiğini gösterir.
  past-negation-with: Bir şeyin gerçekleşmediğini söylemek için $1 kullanılır.
  future-with: $1 eylemin ileride gerçekleşeceğini gösterir.
  plan-with: $1 eylemi, yapılması tasarlanan bir şey olarak sunar.
  progressive-with: $1 eylemin söz edilen anda sürmekte olduğunu gösterir.
  simple-form-for-progress: Fiilin olağan biçimi sürmekte olan eylemi de anlatır. Bir zaman sözcüğü bunu netleştirebilir.
  adverb-with: $1 bir niteliği, eylemin nasıl yapıldığını anlatan bir söze çevirir.
  comparative-with: $1 bir niteliğin birinde öbüründen daha çok bulunduğunu gösterir.
  than-with: $1 bir şeyin neyle karşılaştırıldığını gösterir.
  superlative-with: $1 bir niteliği en çok taşıyanı gösterir.
  equality-with: $1 iki kişinin ya da şeyin bir niteliği aynı derecede taşıdığını bildirir.
  necessity-with: $1 bir şeyin yapılması gerektiğini bildirir.
  advice-with: $1 eylemi bir zorunluluk olarak değil, iyi bir fikir olarak sunar.
  reason-with: $1 nedeni gösterir. Cümlenin öbür bölümü bunun neyi açıkladığını söyler.
  contrast-with: $1 iki düşünceyi, ikincisi ilkinden beklenene ters düştüğünde birbirine bağlar.
  consequence-with: $1 bir olgudan, onun sonucuna geçişi sağlar.
  request-with: $1 emri kibar bir ricaya çevirir.
  experience-with: $1 birinin bir şeyi hayatında hiç yaşayıp yaşamadığını anlatır.
  already-with: $1 bir şeyin şimdiden, belki de beklenenden önce gerçekleştiğini bildirir.
  still-with: $1 bir durumun değişmeden sürdüğünü bildirir.
  not-yet-with: $1 şimdiye kadar olmamış ama hâlâ beklenen bir şey için kullanılır.
  that-clause-with: $1 bütün bir cümleyi birinin söylediği, düşündüğü ya da bildiği şeye dönüştürür.
  when-with: $1 bir olayı, başka bir olayın zamanı hâline getirir.
  relative-with: $1 niteleyen cümleyi isme bağlar ve hangisinin kastedildiğini belirtmeye yarar.
  relative-word-form: İlgi zamiri nitelenen isme uyar ama hâlini kendi cümlesindeki görevine göre alır.
  relative-by-verb-form: Fiilin $1 biçimi, bütün bir cümlenin ilgi zamiri olmadan bir ismi nitelemesini sağlar.
  relative-correlative: $1 niteleyen cümleyi başlatır, $2 ise ana cümlede ona gönderme yapar.
  condition-with: $1 gerçekleşebilecek bir koşulu gösterir. Öbür cümle sonucu bildirir.
  unless-with: $1 asıl yargının geçerli olmayacağı tek durumu gösterir.
  as-long-as-with: $1 bir şey sürdükçe öbürünün de geçerli olduğunu bildirir.
  background-and-event: $1 sürmekte olan eylemi, $2 ise o sırada gerçekleşen olayı gösterir.
  before-with: "$1 sonraki eylemi gösterir: asıl olay ondan önce gerçekleşir."
  after-with: $1 önce biten eylemi gösterir. Asıl olay ondan sonra gerçekleşir.
  purpose-with: $1 eylemin ne için yapıldığını, yani ulaşılmak istenen amacı gösterir.
  purpose-for-other-with: "$1 kendi öznesi olan bir amacı gösterir: biri, başka bir şey olabilsin diye harekete geçer."
  reported-tense-shifts: Daha önce söylenen bir söz aktarılırken fiilin zamanı bir adım geçmişe kayar.
  reported-tense-stays: Aktarılan söz, konuşanın ilk başta kullandığı zamanı korur.
  indirect-question-with: $1 başka bir cümlenin içine yerleştirilmiş soruyu gösterir.
  indirect-question-order: Başka bir cümlenin içindeki soru, doğrudan soru gibi değil, herhangi bir yan cümle gibi dizilir.
  ask-someone-with: $1 başkasından yapması istenen ya da ona emredilen eylemi gösterir.
  duration-with: $1 bir şeyin ne kadar sürdüğünü gösterir.
  since-with: $1 bir şeyin başladığı andan şimdiye kadar geçen süreyi anlatır.
  past-habit-with: $1 geçmişte düzenli olarak yapılan, belki artık yapılmayan şeyleri anlatır.
  start-stop-with: $1 bir eyleme bağlanarak onun başladığını, sürdüğünü ya da bittiğini bildirir.
  become-with: $1 yeni bir duruma geçişi gösterir.
  passive-with: $1 kullanıldığında cümle, birine ya da bir şeye ne yapıldığını anlatır. Yapan belirtilmeyebilir.
  agent-with: Cümlenin konusu eylemden etkilenen olduğunda, eylemi yapanı $1 gösterir.
  people-in-general-with: $1 kimseyi belirtmeden insanların genel olarak ne yaptığını anlatır.
  possibility-with: $1 bir şeyin kesin değil, olası olduğunu bildirir.
  deduction-with: $1 konuşanın ipuçlarından çıkardığı sonucu gösterir.
  seeming-with: $1 gerçek olduğunu ileri sürmeden bir izlenim aktarır.
  too-much-with: $1 bir şeyin uygun ölçüyü aştığını bildirir.
  enough-with: $1 bir şeyin gereken ölçüye ulaştığını bildirir.
  although-with: $1 bir gerçeği kabul eder; asıl yargı buna rağmen geçerlidir.
  unreal-condition-with: $1 gerçekte olmayan, yalnızca hayal edilen bir koşulu gösterir.
  unreal-result-with: $1 durum farklı olsaydı ne olacağını gösterir.
  past-form-for-unreal: Geçmiş zaman biçimi burada geçmişi değil, gerçekten uzaklığı gösterir.
  wish-with: $1 durumun başka türlü olması dileğini anlatır.
  unreal-past-with: $1 gerçekleşmemiş ve artık değiştirilemeyecek bir geçmişi hayal ettirir.
  should-have-with: $1 geçmişte neyin doğru olacağını söyler ve işlerin öyle gitmediğini sezdirir.
  have-done-with: $1 öznenin işi kendisinin yapmadığını, başkasına yaptırdığını gösterir.
  causative-with: $1 bir kişinin ya da şeyin başkasına bir iş yaptırdığını gösterir.
  permission-with: $1 birinin bir şeyi yapmasına izin verildiğini gösterir.
  degree-result-with: $1 bir şeyin yüksek derecesini, doğurduğu sonuca bağlar.
  the-more-with: $1 bir değişimi, $2 ise ona ayak uyduran başka bir değişimi gösterir.
  in-step-with: $1 bir şeyin başka bir şeyle birlikte adım adım değiştiğini gösterir.
  earlier-past-with: $1 bunun geçmişteki başka bir andan önce olup bittiğini gösterir.
  as-soon-as-with: $1 bir olayın öbürünü hiç ara vermeden izlediğini gösterir.
  until-with: $1 bir şeyin hangi noktaya kadar sürdüğünü gösterir.
  empty-negative: $1 kullanıldığında fiil, yapının gereği olan ama olumsuz anlam taşımayan bir olumsuzluk alır.
  not-only-with: $1 ilk söylenenle kalınmadığını bildirir, $2 ise bir şey daha ekler.
  either-or-with: $1 içlerinden birinin geçerli olacağı seçenekleri sıralar.
  neither-nor-with: $1 ile, sayılan olasılıkların her biri sırayla dışarıda bırakılır.
  whose-with: $1 bir kişiyi ya da şeyi, ona ait bir şey üzerinden niteler.
  where-clause-with: $1 bir yeri, orada olanlar üzerinden niteler.
  extra-information: Bu bölüm arada ek bir bilgi verir. Kimin ya da neyin kastedildiğini anlamak için gerekli değildir.
  instead-with: $1 başka bir şey uğruna vazgeçilen şeyi gösterir.
  without-doing-with: $1 asıl eylem gerçekleşirken yapılmayan bir eylemi gösterir.
  preference-with: $1 iki seçeneği karşılaştırır ve hangisinin tercih edildiğini gösterir.
  hearsay-with: $1 söyleneni ya da inanılanı, doğruluğunu üstlenmeden aktarır.
  demand-takes-form: "Önerilen ya da talep edilen şey henüz gerçekleşmediği için fiili şu biçimi alır: $1."
  whereas-with: $1 iki olguyu yan yana koyarak aralarındaki farkı gösterir.
  despite-with: $1 sonucu değiştirmeyen bir engeli gösterir.
  even-if-with: $1 bir durumu varsayar ve sonucun yine de değişmeyeceğini bildirir.
  single-out-with: "$1 cümlenin bir ögesini öne çıkarır: başkası değil, tam da bu."
  lead-up-with: $1 içeren bölüm bir beklenti uyandırır; asıl bilgiyi cümlenin geri kalanı verir.
  no-matter-with: "$1 dereceyi ya da seçimi açık bırakır: sonuç her durumda aynıdır."
  whether-or-not-with: $1 iki olasılığı da kapsar ve hiçbirinin sonucu değiştirmediğini bildirir.
  mixed-condition: Koşul farklı bir geçmişi varsayar, sonuç ise durumun şimdi nasıl olacağını anlatır.
  past-deduction-with: $1 şimdi bilinenlerden yola çıkarak geçmişte büyük olasılıkla ne olduğunu anlatır.
  accompanying-with: $1 asıl eylemle birlikte süren bir eylemi ya da durumu gösterir.
  shared-subject: Bu kısa yan cümlenin ayrı bir öznesi yoktur. Öznesi ana fiilinkiyle aynıdır.
  action-as-noun-with: $1 eylemi isim gibi kullanır; böylece eylem özne ya da nesne olabilir.
  formal-link-with: $1 bir sözün dayanağını ya da konusunu belirtmenin resmî bir yoludur.
  tendency-with: $1 bir şeyin her zaman değilse de çoğu zaman olduğunu bildirir.
  partial-denial-with: $1 bir savın yalnızca bir bölümünü ya da bir yorumunu reddeder. Gerisi yine de doğru olabilir.
  provided-with: "$1 bir şart koyar: anlaşma ancak bu şart yerine gelirse geçerlidir."
  in-case-with: $1 olabilecek ve önlem almaya değer bir durumu gösterir.
  otherwise-with: $1 az önce söylenen yapılmazsa ne olacağını anlatan sözü başlatır.
  only-after-with: $1 bir şeyin daha önce değil, ancak o noktada gerçekleştiğini vurgular.
  as-if-with: $1 durumu, yalnızca hayal edilen bir duruma benzetir.
  just-as-with: "$1 bir benzerlik kurar: bir durumda geçerli olan öbüründe de geçerlidir."
  let-alone-with: "$1 iki durumu bağlar: biri bile şüpheliyse öbürü söz konusu olamaz."
  far-from-with: $1 bir nitelemeyi reddeder ve tersinin gerçeğe daha yakın olduğunu sezdirir.
  not-so-much-with: $1 iki nitelemeyi tartar ve birini bırakıp daha doğru olanı seçer.
  double-negative: Burada iki olumsuzluk birbirini götürür; ortaya temkinli ya da vurgulu bir olumlu anlam çıkar.
  understatement-with: $1 sözü hafifleterek söyler; çok daha güçlü olan anlamı çıkarmak dinleyene kalır.
  rhetorical-question: Bu soru cevap beklemez. Cevabın apaçık olduğunu sezdirerek bir düşünceyi vurgular.
  parallel-halves: İki yarı da aynı biçimde kurulduğu için farklı olan sözcükler öne çıkar.
  formal-duty-with: Resmî metinlerde $1 birinin ne yapmakla yükümlü olduğunu belirtir.
  formal-right-with: Resmî metinlerde $1 birinin ne yapmaya hakkı olduğunu belirtir.
  remote-condition-with: $1 uzak ama mümkün bir olasılığı resmî bir dille ortaya koyar.
  extent-with: $1 bir şeyin doğru olup olmadığını değil, ne ölçüde doğru olduğunu anlatır.
  deny-inference-with: $1 olguyu kabul eder ama ondan çıkarılabilecek sonucu reddeder.
  soften-with: $1 sözü yumuşatır ve karşıdakinin görüşüne yer bırakır.
  tactful-refusal-with: $1 reddi isteksizlik olarak değil, üzüntü veren ya da koşullardan doğan bir durum olarak sunar.
  literary-form: $1 resmî ya da edebî dile aittir. Günlük konuşmada daha yalın bir biçim kullanılır.
  foreshadow-with: $1 geçmişteki bir andan, daha sonra olacaklara bakar.
  nested-clauses: Bir cümle başka bir cümlenin içindedir. Her biri kendi sırasını korur ve büyük cümlenin tek bir parçası gibi davranır.
  were-it-not-with: $1 bir şeyin olmadığını varsayarak her şeyi onun değiştirdiğini gösterir.
  on-the-verge-with: $1 bir şeyin gerçekleşmesinden hemen önceki anı anlatır.
  nearly-with: $1 bir şeyin olmasına çok az kaldığını ama olmadığını bildirir.
  repeat-left-out: Yalnızca tekrar olacak sözcükler söylenmez. Dinleyen bunları cümlenin öbür yarısından tamamlar.
  stand-in-word: $1 daha önce söylenen sözlerin yerini tutar; böylece onları yinelemek gerekmez.
  former-latter-with: $1 anılan iki şeyden ilkine, $2 ise ikincisine gönderme yapar.
  respectively-with: "$1 iki listeyi sırayla eşleştirir: birinciyi birinciyle, ikinciyi ikinciyle."
  concede-return-with: $1 bir noktayı kabul eder, $2 ise sözü konuşanın asıl söylemek istediğine döndürür.
  all-the-more-with: $1 belli bir nedenin bir şeyi olacağından daha da güçlü kıldığını bildirir.
  object-before-receiver: Önce verilen şey, sonra onun kime ya da neye verildiği söylenir.
  manner-after-subject: Fiil söylenmediği için, nasıl olduğunu bildiren sözcükler doğrudan özneyi izler.
  comparison-first: İki şey birlikte değişiyorsa cümlenin her iki yarısı da “daha çok” ya da “daha az” anlamındaki sözlerle başlar.
  opener-first: $1 görevi ne olursa olsun cümlesinin başına geçer ve kendisine bağlı sözcükleri de yanına alır.
  perfect-for-continuing: Önceden başlayıp hâlâ süren bir şey şimdiki zamanla değil, yakın geçmiş biçimiyle anlatılır.
  subject-after-particle: $1 sözcüğünün hemen ardından fiil gelemez. Önce, isim ya da bitişik zamir olarak özne gelir.
  verb-singular-before-subject: Öznesinden önce gelen fiil, özne çoğul olsa da tekil kalır. Özneye yalnızca cins bakımından uyar.
  number-opposite-gender: Üçten ona kadar olan sayılar eril isimlerle dişil eki alır, dişil isimlerle ise almaz.
  subjunctive-for-future: $1 sözcüğünden sonra, henüz gerçekleşmemiş bir olay şimdiki ya da gelecek zamanla değil, dilek kipiyle anlatılır.
  form-of-word: "$1 sözcüğünün bu kullanım için ayrı bir biçimi vardır: $2."
  person-ending-on: Burada kişiyi gösteren ek, $1 ögesine eklenir.
  subject-as-owner: Bu tür yan cümlelerde özne tamlayan ekini, fiil de ona uyan iyelik ekini alır.
  neutral-degree-word: Sıfat tek başına kullanılınca karşılaştırma sezdirir. $1 onu düz bir yargıya çevirir ve her zaman “çok” anlamına gelmez.
  sums-up-before-verb: $1 kendinden önce anılan bütün kişileri, şeyleri ya da durumları kapsar ve fiilden önce gelir.
  result-reachable: $1 eylemle sonucunun arasına girerek o sonuca ulaşılıp ulaşılamayacağını bildirir.
  verb-partner-position: "Fiille bir bütün oluşturan ön ek ya da sözcük genellikle fiilin hemen önünde durur. Olumsuzluk, vurgulu bir sözcük ya da emir varsa fiilin arkasına geçer."
  verb-marks-definite-object: "Fiilin iki dizi eki vardır: biri belirli nesneyle, öteki nesne belirsizken ya da hiç yokken kullanılır."
  verb-after-clitics: "Kısa, vurgusuz sözcükler önce sabit yerlerini alır; fiil onlardan sonra gelir."
