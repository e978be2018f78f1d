labels:
  DEFINITE: müəyyən
  INDEFINITE: qeyri-müəyyən
  SINGULAR: tək
  PLURAL: cəm
  DUAL: ikilik forması
  MASCULINE: kişi cinsi
  FEMININE: qadın cinsi
  NEUTER: orta cins
  COMMON_GENDER: ümumi cins
  ANIMATE: canlı
  INANIMATE: cansız
  NOUN_CLASS: isim sinfi
  CLASSIFIER: sayma sözü
  FIRST_PERSON: birinci şəxs
  SECOND_PERSON: ikinci şəxs
  THIRD_PERSON: üçüncü şəxs
  INCLUSIVE: dinləyən daxildir
  EXCLUSIVE: dinləyən daxil deyil
  SUBJECT: mübtəda
  OBJECT: tamamlıq
  TOPIC: mövzu
  FOCUS: məntiqi vurğu
  EMPHASIS: qüvvətləndirmə
  CONTRAST: qarşılaşdırma
  NOMINATIVE: adlıq hal
  ACCUSATIVE: təsirlik hal
  GENITIVE: yiyəlik hal
  DATIVE: yönlük hal
  INSTRUMENTAL: alət halı
  LOCATIVE: yerlik hal
  PREPOSITIONAL: sözönü halı
  ABLATIVE: çıxışlıq hal
  VOCATIVE: müraciət forması
  PARTITIVE: hissə halı
  ERGATIVE: icraçı halı
  OBLIQUE: dolayı hal
  COMITATIVE: birgəlik halı
  ABESSIVE: yoxluq halı
  INESSIVE: içində
  ELATIVE: içindən
  ILLATIVE: içinə
  ADESSIVE: üstündə, yanında
  ALLATIVE: tərəf, doğru
  SUPERESSIVE: üstündə
  SUBLATIVE: üstünə
  DELATIVE: üstündən, haqqında
  ESSIVE: kimi, qismində
  TRANSLATIVE: çevrilmə halı
  TERMINATIVE: hədd halı
  POSSESSIVE: mənsubiyyət
  CONSTRUCT: bağlı isim forması
  EZAFE: izafət
  PRESENT: indiki zaman
  PAST: keçmiş zaman
  FUTURE: gələcək zaman
  PERFECT: perfekt
  PAST_PERFECT: uzaq keçmiş
  IMPERFECT: davamlı keçmiş
  AORIST: sadə keçmiş
  PROGRESSIVE: davam edən
  HABITUAL: vərdiş
  PERFECTIVE: bitmiş
  IMPERFECTIVE: bitməmiş
  EXPERIENTIAL: keçmiş təcrübə
  RESULTATIVE: nəticə
  DURATIVE: davamlı vəziyyət
  CHANGE_OF_STATE: yeni vəziyyət
  DIRECTIONAL: istiqamət
  INDICATIVE: xəbər şəkli
  SUBJUNCTIVE: subyunktiv
  CONDITIONAL: şərt şəkli
  IMPERATIVE: əmr şəkli
  JUSSIVE: yussiv
  OPTATIVE: arzu şəkli
  VOLITIONAL: niyyət
  NECESSITATIVE: vacib şəkli
  POTENTIAL: bacarıq
  EVIDENTIAL: nəqli forma
  PRESUMPTIVE: ehtimal
  INFINITIVE: məsdər
  SUPINE: supin
  STEM: sözün əsası
  PARTICIPLE: feili sifət
  GERUND: gerundi
  CONVERB: feili bağlama
  VERBAL_NOUN: feili isim
  ATTRIBUTIVE: təyin forması
  ADVERBIAL: zərf forması
  PASSIVE: məchul növ
  CAUSATIVE: icbar növ
  REFLEXIVE: qayıdış
  RECIPROCAL: qarşılıq
  APPLICATIVE: başqası üçün
  ACTOR_VOICE: icraçı ön planda
  OBJECT_VOICE: obyekt ön planda
  LOCATIVE_VOICE: hədəf ön planda
  COMPARATIVE: müqayisə dərəcəsi
  SUPERLATIVE: üstünlük dərəcəsi
  FAMILIAR: qeyri-rəsmi
  POLITE: nəzakətli
  HONORIFIC: hörmət forması
  HUMBLE: təvazö forması
  SOFTENER: yumşaldıcı söz
  QUESTION: sual
  RELATIVE: nisbi əvəzlik
  LINKER: bağlayıcı söz
  QUOTATIVE: sitat sözü
  NOMINALIZER: isim düzəldir
  NEGATIVE: inkar
  AUXILIARY: köməkçi feil
  COPULA: xəbərlik
  PLACEHOLDER: formal üzv
  IMPERSONAL: şəxssiz
  PARTICLE: ədat
  PART: digər hissə

notes:
  subject-first: Mübtəda adətən cümlənin əvvəlində gəlir ki, söhbətin kimdən və ya nədən getdiyi dərhal bilinsin.
  subject-before-verb: Mübtəda feildən əvvəl gəlir. Əvvəlcə işi görən, sonra onun nə etdiyi deyilir.
  subject-after-verb-second: Cümlə başqa üzvlə başlayanda feil ikinci yerdə qalır, mübtəda isə onun arxasına keçir.
  subject-after-verb: Əvvəlcə feil deyilir, ardınca gələn mübtəda isə söhbətin kimdən və ya nədən getdiyini bildirir.
  subject-after-verb-in-question: Sual cümləsində mübtəda feildən, köməkçi feil varsa, köməkçi feildən sonra gəlir.
  subject-before-complement: Əvvəlcə şəxsin və ya əşyanın adını çəkin, sonra onun kim, nə və ya necə olduğunu deyin.
  subject-after-complement: Əvvəlcə təsvir, sonra təsvir olunan şəxs və ya əşya gəlir.
  new-subject-last: Dinləyən üçün yeni olan mübtəda sona saxlanılır.
  existing-thing-after-verb: Bir şeyin olduğunu bildirmək üçün əvvəlcə feili, sonra həmin şeyin adını deyin.
  placeholder-subject: $1 feilin yanında mübtədanın yerini tutur, amma özü heç nə bildirmir.
  verb-after-subject: Feil mübtədadan sonra gəlir və onun nə etdiyini və ya nə olduğunu bildirir.
  verb-second: Baş cümlə hansı üzvlə başlasa da, feil ikinci yerdə durur.
  verb-last: Feil cümlənin sonunda gəlir. Kim, nə, harada və nə vaxt — hamısı ondan əvvəl deyilir.
  verb-last-after: $1 sözündən sonra feil öz cümləsinin sonuna keçir.
  verb-last-in-subclause: Başqa cümlədən asılı olan hissədə feil sonda gəlir.
  verb-first: Cümlə adətən feillə başlayır. Əvvəlcə hadisə, sonra onun iştirakçıları deyilir.
  verb-first-no-subject: Burada mübtəda işlənmir, ona görə də cümlə birbaşa feillə başlaya bilər.
  verb-first-after-clause: Birinci yeri budaq cümlə tutur, ona görə də əsas feil dərhal ondan sonra gəlir.
  verb-first-in-question: Cümlənin feillə başlaması onun «bəli» və ya «xeyr» cavabı tələb edən sual olduğunu göstərir.
  verb-first-in-command: Göstəriş feillə başlayır ki, dinləyən nə etməli olduğunu dərhal bilsin.
  verb-after-question-word: Əvvəlcə sual sözü, dərhal onun ardınca isə feil gəlir.
  verb-after-opener: İlk ifadə başlanğıc nöqtəsini göstərir, ardınca gələn feil isə nə baş verdiyini bildirir.
  verb-after-linker: Cümlə bağlayıcı sözlə başlayır, feil isə adi nəqli cümlədəki kimi sonra gəlir.
  verb-before-object: Əvvəlcə feil, sonra onun mənasını tamamlayan sözlər gəlir.
  verb-after-object: Əvvəlcə feilin mənasını tamamlayan sözlər, sonra feilin özü gəlir.
  verb-before-clause: Əvvəlcə feil, sonra fikri tamamlayan cümlə gəlir.
  verb-before-new-subject: Cümlə yeni bir şəxsi və ya əşyanı təqdim edəndə feil ondan əvvəl gəlir.
  verb-before-subject-after: Cümlə $1 ilə başlayanda feil mübtədadan qabağa keçir.
  verb-first-in-condition: Feilin əvvəldə durması cümlənin şərt bildirdiyini göstərir, bağlayıcıya ehtiyac qalmır.
  verb-after-experiencer: Əvvəlcə hiss edən, ehtiyac duyan və ya sahib olan şəxs, sonra feil gəlir.
  second-verb-last: Feilin yalnız birinci hissəsi əvvəldə durur. Qalanı cümlənin sonuna keçir.
  second-verb-follows: Birinci feil qabaqda durur, onun mənasını tamamlayan hissə isə sonra gəlir.
  helper-before-verb: Köməkçi feil hərəkəti bildirən feildən əvvəl gəlir.
  helper-after-verb: Əvvəlcə hərəkət deyilir. Ardınca gələn köməkçi feil zaman, bacarıq, zərurət və ya münasibət bildirir.
  main-verb-before-helper: Hərəkəti bildirən feil köməkçi feildən əvvəl gəlir.
  verbs-together: Feilin hissələri yanaşı durur və bir bütöv kimi işlənir.
  verbs-in-time-order: Ardıcıl feillər hadisələrin sırası ilə düzülür. Əvvəl baş verən əvvəl deyilir.
  result-after-verb: Əvvəlcə hərəkət, sonra onun nəticəsini və ya istiqamətini bildirən söz gəlir.
  object-after-verb: Tamamlıq feildən sonra gəlir. Əvvəlcə hərəkət, sonra onun obyekti deyilir.
  object-before-verb: Tamamlıq feildən əvvəl gəlir. Əvvəlcə obyekt, sonra hərəkət deyilir.
  object-between-verbs: Feilin iki hissəsi çərçivə yaradır, tamamlıq isə onların arasında durur.
  object-after-subject: İşi görən adətən hərəkətin yönəldiyi şəxsdən və ya əşyadan əvvəl deyilir.
  object-after-receiver: Əvvəlcə kimin aldığını, sonra nə aldığını deyin.
  object-before-receiver: Əvvəlcə verilən şeyi, sonra onun kimə və ya nəyə verildiyini deyin.
  object-before-verb-with: $1 tamamlığı feildən qabağa keçirir, feil isə onunla nə edildiyini bildirir.
  receiver-before-object: Alan şəxs verilən, göstərilən və ya deyilən şeydən əvvəl gəlir.
  receiver-after-object: Əvvəlcə əşyanı, sonra onun kimə çatdığını deyin.
  receiver-after-verb: Hərəkətin ünvanlandığı şəxs feildən sonra gəlir.
  receiver-before-verb: Hərəkətin ünvanlandığı şəxs feildən əvvəl gəlir.
  pronoun-before-verb: İsmin feildən sonra gəldiyi hallarda belə qısa, vurğusuz əvəzlik feildən əvvəl durur.
  pronoun-attached-after-verb: Feilin bu formasında qısa əvəzlik feildən sonra gəlir və ona qoşulur.
  pronoun-early: Qısa əvəzlik artıq məlum olanı bildirir, ona görə də yeni məlumatdan əvvəl gəlir.
  clitic-second: Cümlə qısa, vurğusuz sözlərlə başlaya bilməz. Onlar ilk sözdən və ya ifadədən dərhal sonra gəlir.
  clitic-cluster: Qısa, vurğusuz sözlər özündən əvvəlki sözə qoşulur və sabit sıra ilə düzülür.
  complement-after-verb: Şəxsin və ya əşyanın kim, nə, necə olduğunu bildirən söz feildən sonra gəlir.
  complement-before-verb: Şəxsin və ya əşyanın kim, nə, necə olduğunu bildirən söz feildən əvvəl gəlir.
  complement-after-subject: Təsvir aid olduğu şəxsdən və ya əşyadan sonra gəlir.
  complement-first: Danışanın demək istədiyi əsas fikir təsvirdir, ona görə də cümlə onunla başlayır.
  complement-after-object: Əvvəlcə tamamlığı, sonra onun nə olduğunu, nəyə çevrildiyini və ya necə adlandığını deyin.
  topic-first: Cümlədə əvvəlcə mövzunun adı çəkilir, sonra onun haqqında nəsə deyilir.
  topic-before-comment: Cümlə başqa sözlərlə başlasa da, mövzu onun haqqında deyilənlərdən əvvəl gəlir.
  subject-after-topic: Mövzu çərçivəni müəyyən edir, mübtəda isə bu çərçivədə kimdən və ya nədən danışıldığını bildirir.
  focus-before-verb: Yeni və ya ən vacib məlumat düz feilin qabağında durur.
  verb-after-focus: Feil əsas vurğunu daşıyan sözlərdən dərhal sonra gəlir.
  focus-last: Məlum olan əvvəldə deyilir, yeni və ya vacib hissə isə sona saxlanılır.
  emphasis-first: İfadəni əvvələ keçirmək onu qabardır və ya başqa bir şeylə qarşılaşdırır.
  experiencer-first: Hiss edən, ehtiyac duyan və ya sahib olan şəxs qrammatik mübtəda olmasa da, əvvəldə gəlir.
  experiencer-before-verb: Şəxs onun hissini, ehtiyacını və ya sahibliyini bildirən sözdən əvvəl deyilir.
  experiencer-after-verb: Əvvəlcə hiss, ehtiyac və ya vəziyyət, sonra onun aid olduğu şəxs gəlir.
  thing-after-experiencer: Əvvəlcə şəxs, sonra onun sahib olduğu, xoşladığı və ya ehtiyac duyduğu şey deyilir.
  doer-after-verb: Cümlədə başqa şeydən danışılsa da, işi görən feildən sonra gəlir.
  doer-before-verb: İşi görən qrammatik mübtəda olmasa da, feildən əvvəl gəlir.
  time-first: Zaman ifadəsi cümlənin əvvəlində gəlib sonrakı hər şeyə fon yarada bilər.
  time-before-verb: Əvvəlcə vaxtı, sonra nə baş verdiyini və ya vəziyyətin necə olduğunu deyin.
  time-after-verb: Zaman ifadəsi fon yaratmaq üçün əvvələ keçirilməyibsə, feildən sonra gəlir.
  time-after-subject: Zaman ifadəsi haqqında danışılan şəxsdən və ya əşyadan dərhal sonra gəlir.
  time-before-place: Hər ikisi işlənəndə zaman adətən yerdən əvvəl gəlir.
  frequency-before-verb: «Tez-tez», «hələ», «artıq» mənalı qısa sözlər əsas feildən əvvəl gəlir.
  frequency-after-verb: «Tez-tez», «hələ», «artıq» mənalı qısa sözlər zamanı göstərən feildən sonra gəlir.
  duration-after-verb: İşin nə qədər çəkdiyi və ya neçə dəfə baş verdiyi feildən sonra deyilir.
  place-first: Yer bildirən ifadə cümlənin əvvəlində gəlib orada olanlara fon yarada bilər.
  place-after-verb: Əvvəlcə feil, sonra harada, hara və ya haradan sualına cavab verən ifadə gəlir.
  place-before-verb: Harada, hara və ya haradan sualına cavab verən ifadə feildən əvvəl gəlir.
  place-before-time: Yer adətən zamandan əvvəl gəlir. Əvvəlcə harada, sonra nə vaxt olduğu deyilir.
  place-after-subject: Əvvəlcə şəxsin və ya əşyanın adını çəkin, sonra yerini deyin.
  destination-after-verb: Şəxsin və ya əşyanın çatdığı yer hərəkətin nəticəsi kimi feildən sonra gəlir.
  manner-after-verb: Əvvəlcə hərəkəti deyin, sonra onun necə, niyə, nə qədər və ya kiminlə edildiyini əlavə edin.
  manner-before-verb: İşin necə, niyə, nə qədər və ya kiminlə görüldüyü feildən əvvəl deyilir.
  manner-after-object: Feil ilə tamamlıq yanaşı durur, təfərrüatlar isə onlardan sonra gəlir.
  manner-after-subject: Feil buraxılanda tərz bildirən sözlər birbaşa mübtədadan sonra gəlir.
  manner-first: Səbəb və ya şərait cümlənin əvvəlində gəlib sonrakı fikrə fon yarada bilər.
  detail-before-description: Əlamətin dərəcəsini bildirən və ya onu dəqiqləşdirən sözlər ondan əvvəl gəlir.
  detail-after-description: Əvvəlcə əlaməti, sonra onun dərəcəsini bildirən və ya onu dəqiqləşdirən sözləri deyin.
  detail-between-verbs: Hərəkətin təfərrüatları feilin iki hissəsinin arasında durur.
  coverb-before-verb: $1 ilə qurulan ifadə zəmin hazırlayır, ona görə də əsas hərəkətdən və ya təsvirdən əvvəl gəlir.
  standard-before-adjective: Əvvəlcə nə ilə müqayisə etdiyinizi, sonra müqayisə olunan əlaməti deyin.
  standard-after-adjective: Əvvəlcə əlaməti, sonra nə ilə müqayisə etdiyinizi deyin.
  comparison-first: İki şey birlikdə dəyişəndə hər hissə artmanı və ya azalmanı bildirən sözlərlə başlayır.
  long-phrase-last: Cümlənin özəyi parçalanmasın deyə, uzun ifadə və ya əlavə fikir sona saxlanıla bilər.
  question-word-first: Sual sözü cümlənin əvvəlində gəlir ki, nəyin soruşulduğu dərhal bilinsin.
  question-word-in-place: Sual sözü əvvələ keçmir. O, cavabın duracağı yerdə durur.
  question-word-before-verb: Sual sözü düz feilin qabağında, əsas vurğunun düşdüyü yerdə durur.
  question-particle-first: $1 cümlənin əvvəlində gəlir və onu suala çevirir.
  question-particle-last: Sonda gələn $1 sual bildirir. Qalan sözlərin sırası dəyişmir.
  question-particle-after-focus: $1 sual yaradır və sualın aid olduğu sözdən dərhal sonra gəlir.
  negation-before-verb: İnkar sözü inkar etdiyi feildən əvvəl gəlir.
  negation-after-verb: İnkar sözü zamanı göstərən feildən sonra gəlir.
  negation-before-verb-in-subclause: Budaq cümlədə inkar sözü feildən əvvəl gəlir.
  negation-before-denied: İnkar sözü inkar etdiyi hissənin düz qabağında durur.
  negation-after-denied: Əvvəlcə əşyanı və ya əlaməti, sonra inkar sözünü deyin.
  negation-first: İnkar sözü cümlənin əvvəlində gəlir və sonrakı fikri inkar edir.
  negation-last: İnkar sözü sonda gəlir və özündən əvvəl deyiləni inkar edir.
  verb-after-negation: Əvvəlcə inkar sözü, sonra onun inkar etdiyi feil gəlir.
  adverb-before-verb: Fikri məhdudlaşdıran və ya ona çalar qatan qısa söz hərəkətdən və ya təsvirdən əvvəl gəlir.
  adverb-after-verb: Fikri məhdudlaşdıran və ya ona çalar qatan qısa söz zamanı göstərən feildən sonra gəlir.
  comment-first: Danışanın bütün fikrə münasibətini bildirən söz cümlənin əvvəlində dura bilər.
  particle-first: $1 cümlənin əvvəlində gəlir və necə bir fikir deyiləcəyini bildirir.
  particle-second: Cümlə $1 ilə başlaya bilməz. Bu söz ilk sözdən və ya ifadədən sonra gəlir.
  particle-last: $1 sonda gəlir və özündən əvvəl deyilən hər şeyə çalar qatır.
  particle-before-focus: $1 nəzərə çarpdırdığı sözlərin düz qabağında durur. Yeri dəyişsə, məna da dəyişər.
  particle-after-focus: $1 nəzərə çarpdırdığı sözlərdən dərhal sonra gəlir. Yeri dəyişsə, məna da dəyişər.
  marker-before-verb: $1 feildən əvvəl gəlir və hərəkətin vaxtını və ya mərhələsini göstərir.
  marker-after-verb: $1 feildən sonra gəlir və hərəkətin bitdiyini, davam etdiyini və ya qarşıda olduğunu göstərir.
  response-first: Salam, reaksiya və ya qısa cavab əvvəldə, sonrakı cümlədən ayrı deyilir.
  address-first: Əvvəlcə dinləyənin adını çəkmək onun diqqətini cəlb edir. Xitab cümlə üzvü deyil.
  address-last: Dinləyənin adı fikir tamamlandıqdan sonra, sonda da deyilə bilər.
  courtesy-before-verb: Nəzakət sözü feildən əvvəl gəlir və xahişi elə başdan yumşaldır.
  courtesy-last: Sonda gələn nəzakət sözü bütün cümləni nəzakətli edir.
  tag-last: Sona artırılan qısa sual dinləyəni razılaşmağa dəvət edir.
  aside-after-phrase: Ara söz aid olduğu sözlərdən sonra gəlir. Cümlə onsuz da bütövdür.
  fragment-alone: Qısa cavab və ya nida üçün bütöv cümlə lazım deyil. Qalanı vəziyyətdən aydın olur.
  linker-first: Bağlayıcı söz öz cümləsinin əvvəlində gəlir və onun qalan hissə ilə əlaqəsini göstərir.
  linker-last: Bağlayıcı söz öz hissəsinin sonunda gəlir və onu bütövlükdə cümlənin qalanına bağlayır.
  linker-between-clauses: Bu söz iki bərabərhüquqlu cümlənin arasında durub onları bağlayır. Hər biri öz söz sırasını saxlayır.
  linker-opens-sentence: Əvvəldə gələn bağlayıcı söz bu fikri daha əvvəl deyilənlərə bağlayır.
  linker-after-subject: Bu bağlayıcı söz cümlənin içində, haqqında danışılan şəxsdən və ya əşyadan sonra gəlir.
  linker-after-verb: Bu bağlayıcı söz cümlənin əvvəlində deyil, feildən sonra gəlir.
  linker-before-verb: Bu bağlayıcı söz aid olduğu hərəkətdən və ya təsvirdən əvvəl gəlir.
  linker-takes-first-place: $1 cümlədə birinci yeri tutur, ona görə də feil dərhal ondan sonra gəlir.
  correlative-opens-main: $1 əvvəlki cümləyə işarə edir və ondan çıxan nəticəyə keçir.
  relative-word-first: İsmə işarə edən söz, vəzifəsindən asılı olmayaraq, təyin budaq cümləsinin əvvəlində gəlir.
  opener-first: $1 vəzifəsindən asılı olmayaraq, ona aid sözlərlə birlikdə öz cümləsinin əvvəlində gəlir.
  relative-after-noun: Əvvəlcə şəxsin və ya əşyanın adını çəkin. Onu təsvir edən cümlə sonra gəlir.
  relative-before-noun: Əvvəlcə təsvir edən hissə bütövlükdə deyilir, təsvir olunan isim isə sonra gəlir.
  clause-before-main: Şəraiti bildirən hissə əvvəl gəlir və əsas fikrə zəmin hazırlayır.
  clause-after-main: Əvvəlcə əsas fikir deyilir, bu hissə isə sonra gəlib onu izah edir və ya tamamlayır.
  content-before-verb: Əvvəlcə deyilən, düşünülən və ya istənilən şey, sonra bunu bildirən feil gəlir.
  content-after-verb: Deyilən, düşünülən və ya istənilən şey bunu bildirən feildən sonra gəlir.
  quotative-after-quote: $1 nəql edilən sözləri və ya fikri şifahi dırnaq işarəsi kimi bağlayır.
  converb-before-main: Bu feil öz hissəsinin sonunda bağlama formasında durur və əsas hərəkətin hələ deyiləcəyini göstərir.
  infinitive-last: Məsdər öz tərkibinin sonunda, ona aid bütün sözlərdən sonra gəlir.
  infinitive-first: Feilin bu formasına ayrıca mübtəda lazım deyil. O, tərkibin əvvəlində durur, təfərrüatlar isə sonra gəlir.
  reporting-verb-after-quote: Sitatdan sonra nitq feili danışanın adından əvvəl gəlir.
  subject-after-particle: $1 sözündən dərhal sonra feil gələ bilməz. Əvvəlcə isim və ya bitişik əvəzlik şəklində mübtəda gəlir.
  verb-after-clitics: Əvvəlcə qısa, vurğusuz sözlər öz sabit yerini tutur, feil isə onlardan sonra gəlir.
  adjective-before-noun: Əlamət bildirən söz isimdən əvvəl gəlir.
  adjective-after-noun: Əvvəlcə isim, sonra onun əlamətini bildirən söz gəlir.
  word-before-noun: $1 aid olduğu isimdən əvvəl gəlir.
  word-after-noun: $1 aid olduğu isimdən sonra gəlir.
  word-before-word: Birlikdə işlənəndə əvvəlcə $1, sonra $2 gəlir.
  owner-before-thing: Əvvəlcə sahib, sonra ona məxsus olan deyilir.
  owner-after-thing: Əvvəlcə əşya, sonra onun kimə məxsus olduğu deyilir.
  definite-known: $1 hansı şəxsdən və ya əşyadan danışıldığının dinləyənə məlum olduğunu göstərir.
  indefinite-new: $1 dinləyənə hələ məlum olmayan şəxsi və ya əşyanı təqdim edir.
  definite-ending: Konkret, məlum əşyadan danışıldığını ayrıca söz deyil, şəkilçi göstərir.
  definite-for-general: Bütöv bir növü və ya ümumi anlayışı bildirən isim müəyyənlik formasında işlənir.
  definite-repeated: İsim müəyyənlik formasında olanda onu təyin edən söz də bu formanı alır.
  no-article: İsim konkret əşyanı deyil, peşəni, maddəni və ya növü bildirəndə artiklsız işlənir.
  partitive-amount: $1 bir şeyin hamısını deyil, qeyri-müəyyən miqdarını bildirir.
  article-agrees: Artikl aid olduğu ismə görə dəyişir.
  adjective-agrees: Əlamət bildirən söz aid olduğu şəxsə və ya əşyaya görə dəyişir.
  adjective-ending-after: Sifətin sonluğu ondan əvvəlki sözdən, burada $1 sözündən asılıdır.
  adjective-is-verb: Əlamət bildirən söz özü feil kimi işlənə bilir, ona görə də «olmaq» feili lazım deyil.
  word-agrees-with: $1 öz formasını $2 sözünə görə alır və onunla birlikdə dəyişir.
  noun-gender: "$1 sözünün cinsi: $2. Ona aid sözlər də bu cinsə uyğun olmalıdır."
  noun-class-agrees: $1 ismi müəyyən sinfə daxildir və ona aid sözlər həmin sinfin göstəricisini qəbul edir.
  things-plural-as-singular: Cəm isim insanları deyil, əşyaları bildirəndə onunla uzlaşan sözlər təkdə qalır.
  plural-form: Söhbət birdən çox şəxsdən və ya əşyadan gedir, ona görə də söz cəmdə işlənir.
  plural-with: $1 söhbətin birdən çox şəxsdən və ya əşyadan getdiyini göstərir.
  word-never-changes: Belə işlənəndə $1 öz formasını saxlayır və başqa sözlərə görə dəyişmir.
  doubling: Sözün iki dəfə deyilməsi müxtəliflik və ya təkrar bildirə, mənanı gücləndirə və ya yumşalda bilər.
  singular-after-number: Say və ya miqdar sözü çoxluğu onsuz da bildirir, ona görə də isim təkdə qalır.
  number-takes-form: "$1 ilə işlənəndə sayılan və ya ölçülən şey bu formanı alır: $2."
  dual-for-two: Düz iki şəxs və ya əşya üçün cəmdən fərqli, ayrıca forma var.
  classifier-needed: Bir şeyi saymaq və ya göstərmək üçün $1 kimi sayma sözü əlavə edin.
  classifier-for-noun: Hər növ əşyanın öz sayma sözü var. $2 ilə $1 işlənir.
  preposition-takes-case: "$1 sözündən sonra isim və ona aid sözlər bu formanı alır: $2."
  postposition-takes-case: "$1 isimdən sonra gəlir, həmin isim isə bu formanı alır: $2."
  verb-takes-case: "$1 sözünü tamamlayan söz bu formanı alır: $2. Onları birlikdə öyrənin."
  subject-case: "Mübtəda bu formanı alır: $1. Harada dursa da, vəzifəsi bundan bilinir."
  object-case: "Hərəkətin obyekti olan şəxs və ya əşya bu formanı alır: $1."
  receiver-case: "Bir şeyin verildiyi, göstərildiyi və ya deyildiyi şəxs bu formanı alır: $1."
  owner-case: "Sahibi bildirən söz bu formanı alır: $1."
  experiencer-case: "Hiss edən, ehtiyac duyan və ya sahib olan şəxs bu formanı alır: $1."
  complement-case: "Bu feillə işlənəndə şəxsin kim və ya necə olduğunu bildirən söz bu formanı alır: $1."
  location-case: "Bir şeyin harada olduğunu və ya baş verdiyini bu forma bildirir: $1."
  destination-case: "Hərəkətin hara yönəldiyini bu forma bildirir: $1."
  source-case: "Bir şeyin haradan başladığını və ya gəldiyini bu forma bildirir: $1."
  means-case: "İşin hansı alətlə, nəqliyyatla və ya kiminlə görüldüyünü bu forma bildirir: $1."
  time-case: "Belə zaman ifadələri bu formanı alır: $1."
  negation-case: "İnkar cümləsində olmayan və ya inkar edilən şey bu formanı alır: $1."
  address-form: Birini çağıranda və ya ona müraciət edəndə ad və ya titul xüsusi forma alır.
  specific-object-marked: Tamamlıq konkret əşyanı bildirəndə göstərici qəbul edir, hər hansı əşyanı bildirəndə isə göstəricisiz qalır.
  animate-object: İnsan və ya heyvan bildirən tamamlıq cansız əşya bildirəndən fərqli forma alır.
  whole-or-partial-object: Tamamlığın forması hərəkətin onu bütövlükdə əhatə etdiyini, yoxsa qismən və ya yarımçıq olduğunu göstərir.
  ergative-doer: Bu cür feil bitmiş hərəkət bildirəndə işi görən xüsusi göstərici qəbul edir.
  topic-marker: $1 cümlənin mövzusunu göstərir. Qalan hissə onun haqqında məlumat verir.
  subject-marker: $1 mübtədanı, yəni işi görəni, mövcud olanı və ya təsvir ediləni göstərir.
  object-marker: $1 tamamlığı, yəni hərəkətin obyekti olan şəxsi və ya əşyanı göstərir.
  receiver-marker: $1 bir şeyin kimə çatdığını və ya kimin üçün edildiyini göstərir.
  place-marker: $1 şəxsin və ya əşyanın harada olduğunu göstərir.
  action-place-marker: $1 bir şeyin sadəcə yerləşdiyi yeri deyil, hərəkətin baş verdiyi yeri göstərir.
  destination-marker: $1 hərəkətin hara yönəldiyini göstərir.
  source-marker: $1 bir şeyin haradan başladığını və ya gəldiyini göstərir.
  time-marker: $1 hadisənin baş verdiyi vaxtı göstərir.
  means-marker: $1 istifadə olunan aləti, nəqliyyatı və ya üsulu göstərir.
  position-noun: $1 mövqe bildirir və ismə qoşularaq bir şeyin dəqiq yerini göstərir.
  modifier-linker: $1 təyini aid olduğu sözə bağlayır.
  possession-with: $1 sahibi ona məxsus olanla əlaqələndirir.
  possessive-ending: Əşyanın kimə məxsus olduğunu ona artırılan şəkilçi göstərir.
  possessive-agrees: Sahiblik bildirən söz sahib olunan əşya ilə uzlaşır.
  own-possessive: Sahib həmin cümlənin mübtədası olanda $1 işlədin.
  ezafe-link: İsmə artırılan bitişdirici sait onu sonrakı təyinə və ya sahibə bağlayır.
  construct-state: İki isim zəncir yaradır, əşya sahibindən əvvəl gəlir. Artiklı yalnız sonuncu isim qəbul edə bilər.
  pronoun-in-word: Burada əvəzlik ayrıca işlənmir, başqa sözün tərkibinə daxil olur.
  pronoun-repeats-noun: $1 cümlədə ayrıca adı çəkilən şəxsə və ya əşyaya işarə edir. Bu quruluşda hər ikisi işlənir.
  reflexive-verb: Bu mənada feil mübtədaya işarə edən $1 ilə birlikdə işlənir.
  inclusive-we: Hər ikisi «biz» deməkdir, amma $1 dinləyəni də əhatə edir, $2 isə etmir.
  verb-agrees: Feil mübtəda ilə uzlaşır və ona görə dəyişir.
  verb-agrees-gender: Feilin bu forması mübtədanın cinsini də göstərir.
  verb-agrees-with-object: Bu quruluşda feil işi görənlə deyil, hərəkətin obyekti ilə uzlaşır.
  verb-form-after: "$1 sözündən sonra feil bu formanı alır: $2."
  verb-form-before: "$1 sözündən əvvəl feil bu formanı alır: $2."
  plain-verb-with: $1 ilə işlənən feil heç bir əlavə qəbul etmir, sadə formada qalır.
  one-verb-changes: Şəxsi və zamanı feillərdən yalnız biri göstərir. Digərinin forması dəyişmir.
  verb-linker: $1 feili asılı olduğu sözə bağlayır.
  auxiliary-forms-tense: "$1 köməkçi feili əsas feillə birlikdə bu formanı yaradır: $2."
  auxiliary-choice: Keçmiş zamanda hər feilin öz köməkçi feili var. $1 feili $2 ilə işlənir.
  helper-carries-tense: Sualda və inkarda $1 köməkçi feili lazımdır. Zamanı əsas feilin yerinə o göstərir.
  negative-verb: $1 inkar feilidir. O həm feil vəzifəsini daşıyır, həm də inkar bildirir.
  negative-in-verb: İnkar feilin öz tərkibindədir, ona görə də ayrıca söz lazım deyil.
  negative-concord: $1 təkbaşına inkar yaratmır. Feil də inkarda olmalıdır.
  single-negative: $1 cümləni onsuz da inkar edir, ona görə də ikinci inkar əlavə olunmur.
  split-verb: $1 iki hissədən ibarət bir feildir. Bu hissələr cümlədə ayrı dura bilər.
  light-verb: $1 başqa sözlə birləşib bir feil yaradır. Əsas mənanı həmin söz daşıyır.
  compound-verb-nuance: Başqa feildən sonra $1 öz mənasını itirir və bitməni, istiqaməti və ya işin kimin üçün görüldüyünü bildirir.
  perfective-for-whole: Feilin bu forması hərəkəti bütöv və bitmiş kimi təqdim edir.
  imperfective-for-ongoing: Feilin bu forması hərəkəti sonuna baxmadan, davam edən və ya təkrarlanan kimi təqdim edir.
  perfect-for-result: Bu forma artıq baş vermiş və nəticəsi indi də əhəmiyyətli olan işi bildirir.
  present-for-habit: Feilin bu forması müntəzəm baş verəni və ya ümumiyyətlə doğru olanı bildirir.
  present-for-future: Vaxt cümlənin qalan hissəsindən aydın olanda indiki zaman gələcəyi də bildirir.
  present-for-continuing: Əvvəl başlayıb hələ də davam edən iş indiki zamanda deyilir.
  perfect-for-continuing: Əvvəl başlayıb hələ də davam edən iş indiki zamanda deyil, perfekt formasında deyilir.
  tense-matches-time: Feilin zamanı cümlənin qalan hissəsinin bildirdiyi vaxta uyğun olmalıdır.
  new-situation: $1 vəziyyətin dəyişdiyini, artıq əvvəlki kimi olmadığını göstərir.
  lasting-state: $1 hərəkət nəticəsində yaranan və davam edən vəziyyəti bildirir.
  subjunctive-for-unreal: Fakt deyil, istək, şübhə və ya xəyal bildirəndə feil xüsusi forma alır.
  hearsay-form: Feilin bu forması danışanın hadisəni görmədiyini, eşitdiyini və ya nəticə çıxardığını göstərir.
  linking-verb-form: $1 forması bu hərəkəti sonrakı feilə bağlayır. Hər ikisinin zamanını həmin feil göstərir.
  motion-verb-kind: Hərəkət feilləri nə ilə getməyə, bir dəfə və ya dəfələrlə getməyə görə fərqlənir. Burada $1 lazımdır.
  actor-voice: Feilin bu forması işi görəni cümlənin mərkəzinə çəkir.
  object-voice: Feilin bu forması hərəkətin obyektini cümlənin mərkəzinə çəkir.
  transitive-pair: $1 öz-özünə baş verən işi, $2 isə kiminsə gördüyü işi bildirir.
  be-for-identity: $1 şəxsin və ya əşyanın kim və ya nə olduğunu bildirməyə xidmət edir.
  be-for-state: $1 şəxsin və ya əşyanın nə olduğunu deyil, necə və ya harada olduğunu bildirir.
  animate-or-thing: Canlılar üçün $1, cansız əşyalar üçün $2 işlədin.
  vowel-harmony: Şəkilçinin və ya ədatın saiti özündən əvvəlki saitlərin ahənginə uyğunlaşır.
  form-by-next-sound: $1 forması sonrakı sözün ilk səsinə görə seçilir.
  form-by-previous-sound: $1 forması özündən əvvəlki son səsə görə seçilir.
  stem-changes: $1 sözünün təkcə sonluğu deyil, kökü də dəyişir, ona görə də formalarını bir-bir öyrənin.
  contraction: $1 və $2 yanaşı gələndə birləşib bir söz olur.
  polite-you: $1 tanımadığınız və ya yaşca böyük adama hörmətlə müraciət formasıdır.
  polite-ending: $1 mənanı dəyişmədən dinləyənə qarşı nəzakət bildirir.
  honorific-form: $1 haqqında danışılan şəxsə hörmət bildirir. Onu özünüz barədə işlətməyin.
  humble-form: $1 öz tərəfiniz haqqında təvazö ilə danışmağa, bununla da qarşı tərəfə hörmət göstərməyə xidmət edir.
  kin-term-as-pronoun: İnsanlara yaşına və aradakı münasibətə uyğun sözlə müraciət edilir. Burada $1 işlənir.
  subject-in-verb: Şəxs feilin formasından bilinir, ona görə də əvəzlik yalnız vurğulamaq üçün əlavə edilir.
  left-unsaid: Vəziyyətdən aydın olan şəxsin və ya əşyanın adı çəkilmir.
  no-verb-be: Burada «olmaq» feili lazım deyil. İki hissəni yanaşı qoymaq kifayətdir.
  time-from-context: Feil zamana görə dəyişmir. Vaxt zaman sözlərindən və ya vəziyyətdən bilinir.
  impersonal-no-subject: Bu cümlə icraçısı olmayan vəziyyəti təsvir edir, ona görə də mübtədası yoxdur.
  no-linker-needed: Cümlələr sadəcə yanaşı durur. Əlaqə onların sırasından və mənasından bilinir.
  verb-singular-before-subject: Mübtədadan əvvəl gələn feil saydan asılı olmayaraq təkdə qalır. O yalnız cinsə görə uzlaşır.
  number-opposite-gender: Üçdən ona qədər saylar kişi cinsli isimlə qadın cinsi sonluğunu alır, qadın cinsli isimlə isə onu itirir.
  subjunctive-for-future: $1 sözündən sonra qarşıdakı hadisə adi indiki və ya gələcək zamanda deyil, subyunktivdə deyilir.
  form-of-word: "Belə işlənəndə $1 xüsusi forma alır: $2."
  person-ending-on: Burada şəxs şəkilçisi $1 sözünə artırılır.
  subject-as-owner: Belə tərkibdə işi görən yiyəlik halda olur, feil isə uyğun mənsubiyyət şəkilçisini qəbul edir.
  neutral-degree-word: Sifət təkbaşına müqayisə çaları verir. $1 onu adi fikrə çevirir və həmişə «çox» mənasını daşımır.
  sums-up-before-verb: $1 özündən əvvəl sadalanan bütün şəxsləri, əşyaları və ya halları ümumiləşdirir və feildən əvvəl gəlir.
  result-reachable: Hərəkətlə nəticənin arasında duran $1 həmin nəticəyə çatmağın mümkün olub-olmadığını bildirir.
  verb-partner-position: Feillə bütöv yaradan ön şəkilçi və ya söz adətən onun düz qabağında durur. İnkar, vurğulu söz və ya əmr onu feilin arxasına keçirir.
  verb-marks-definite-object: Feilin iki cür sonluğu var. Biri müəyyən tamamlıqla, digəri isə qalan hallarda işlənir.
  word-needed: $1 olmadan bu quruluş natamamdır.
  word-not-needed: Qalan sözlər mənanı onsuz da çatdırır, ona görə də $1 artıqdır.
  fixed-pair: $1 və $2 birlikdə işlənir, biri digərini tələb edir.
  fixed-expression: $1 sabit ifadədir. Onu sözlərini və sırasını dəyişmədən, bütöv öyrənin.
  verb-takes-preposition: $1 onu tamamlayan sözə $2 vasitəsilə bağlanır. Onları birlikdə öyrənin.
  verb-takes-direct-object: $1 tamamlığa birbaşa, arada köməkçi söz olmadan bağlanır.
  word-for-this-sense: Bu mənada $1 lazımdır. Ona bənzəyən $2 başqa hallarda işlənir.
  form-needed: "Bu quruluşun tələb etdiyi forma: $1."
  form-matches-speaker: Bu söz danışanın kim olmasından, məsələn, kişi və ya qadın olmasından asılıdır.
  form-matches-listener: Forma müraciət etdiyiniz şəxslərin cinsinə, sayına və sizə nə qədər yaxın olmasına uyğun gəlməlidir.
  negation-with: Bu cür cümlənin inkarı $1 ilə düzəlir.
  negation-around-verb: İnkar iki hissədən ibarətdir. $1 feildən əvvəl, $2 isə sonra gəlir.
  question-with: $1 nəqli cümləni «bəli» və ya «xeyr» cavabı tələb edən suala çevirir.
  question-by-intonation: Sualda söz sırası nəqli cümlədəki kimi qala bilər. Sualı yalnız intonasiya və ya sual işarəsi göstərir.
  question-by-alternatives: Sual vermək üçün təsdiqi və inkarı yanaşı işlədin, məsələn, $1.
  have-with: $1 sahiblik bildirir. Sahib mübtəda, əşya isə tamamlıq olur.
  have-as-existence: Sahibliyi bildirmək üçün $1 sözü ilə əşyanın sahibində mövcud olduğunu deyin.
  existence-with: $1 bir şeyin mövcud olduğunu və ya haradasa yerləşdiyini bildirir.
  absence-with: $1 bir şeyin haradasa və ya kimdəsə olmadığını bildirir.
  like-with: $1 işlənəndə xoşlayan şəxs mübtəda, xoşladığı şey isə tamamlıq olur.
  liked-thing-is-subject: $1 işlənəndə mübtəda hiss edən şəxs deyil, xoşa gələn və ya istənilən şey olur.
  want-with: $1 şəxsin nə istədiyini və ya nə etmək istədiyini bildirir.
  command-form: Göstəriş vermək üçün feilin əmr şəklini işlədin. Dinləyənin adını çəkmək lazım deyil.
  negative-command-with: Birinə bir işi görməməyi demək üçün $1 işlədin.
  suggestion-with: $1 bir işi birlikdə görmək təklifini bildirir.
  ability-with: $1 şəxsin bir işi görə bildiyini göstərir.
  skill-or-possibility: $1 öyrənilmiş bacarığı, $2 isə şəraitin verdiyi imkanı bildirir.
  past-with: $1 hərəkətin artıq baş verdiyini göstərir.
  past-negation-with: Bir işin baş vermədiyini demək üçün $1 işlədin.
  future-with: $1 hərəkətin gələcəkdə baş verəcəyini göstərir.
  plan-with: $1 hərəkəti şəxsin niyyəti kimi təqdim edir.
  progressive-with: $1 hərəkətin haqqında danışılan anda davam etdiyini göstərir.
  simple-form-for-progress: Feilin adi forması davam edən hərəkəti də bildirir. Bunu zaman sözü ilə dəqiqləşdirmək olar.
  adverb-with: $1 əlamət bildirən sözü hərəkətin tərzini bildirən sözə çevirir.
  comparative-with: $1 əlamətin birində digərindən çox olduğunu göstərir.
  than-with: $1 müqayisənin nə ilə aparıldığını göstərir.
  superlative-with: $1 əlaməti ən yüksək dərəcədə daşıyanı ayırır.
  equality-with: $1 əlamətin iki şəxsdə və ya əşyada eyni dərəcədə olduğunu bildirir.
  necessity-with: $1 bir işin görülməli olduğunu bildirir.
  advice-with: $1 hərəkəti vəzifə kimi deyil, məsləhət kimi təqdim edir.
  reason-with: $1 səbəbi göstərir. Digər hissə isə bu səbəbin nəticəsini bildirir.
  contrast-with: $1 iki fikri ikincisi birincidən gözlənilənə zidd olanda bağlayır.
  consequence-with: $1 faktdan onun nəticəsinə keçid yaradır.
  request-with: $1 əmri nəzakətli xahişə çevirir.
  experience-with: $1 bir işin şəxsin həyatında nə vaxtsa olub-olmadığını bildirir.
  already-with: $1 işin artıq, bəlkə də gözləniləndən tez baş verdiyini bildirir.
  still-with: $1 vəziyyətin dəyişmədən davam etdiyini bildirir.
  not-yet-with: $1 indiyədək baş verməyən, amma gözlənilən iş haqqında işlənir.
  that-clause-with: $1 bütöv bir fikri kiminsə dediyi, düşündüyü və ya bildiyi şeyə çevirir.
  when-with: $1 bir hadisəni digərinin baş verdiyi vaxt kimi göstərir.
  relative-with: $1 təsvir edən cümləni ismə bağlayır və hansından danışıldığını aydınlaşdırır.
  relative-word-form: Bağlayıcı əvəzlik təsvir olunan isimlə uzlaşır, halı isə öz cümləsindəki vəzifəsindən asılıdır.
  relative-by-verb-form: $1 feil forması bütöv bir tərkibə ismi bağlayıcı əvəzlik olmadan təyin etməyə imkan verir.
  relative-correlative: Təsvir edən cümlə $1 ilə başlayır, baş cümlədəki $2 isə ona işarə edir.
  condition-with: $1 həqiqətən yerinə yetə bilən şərti bildirir. Digər hissə nəticəni göstərir.
  unless-with: $1 əsas fikrin doğru olmayacağı yeganə halı göstərir.
  as-long-as-with: $1 bir vəziyyət davam etdikcə digərinin də davam etdiyini bildirir.
  background-and-event: $1 davam edən işi, $2 isə həmin vaxt baş verən hadisəni göstərir.
  before-with: $1 sonra olan hərəkəti göstərir. Əsas hadisə ondan əvvəl baş verir.
  after-with: $1 birinci bitən hərəkəti göstərir. Əsas hadisə ondan sonra baş verir.
  purpose-with: $1 işin nə üçün görüldüyünü, yəni məqsədi göstərir.
  purpose-for-other-with: $1 öz mübtədası olan məqsədi göstərir. Biri elə hərəkət edir ki, başqa bir iş baş verə bilsin.
  reported-tense-shifts: Əvvəl deyilmiş sözü nəql edəndə feil bir pillə keçmişə çəkilir.
  reported-tense-stays: Nəql edilən sözlərdə danışanın özünün işlətdiyi zaman saxlanılır.
  indirect-question-with: $1 başqa cümlənin içində verilən sualı göstərir.
  indirect-question-order: Başqa cümlənin içindəki sualda sözlər birbaşa sualdakı kimi deyil, budaq cümlədəki kimi düzülür.
  ask-someone-with: $1 başqasından xahiş edilən və ya ona tapşırılan işi göstərir.
  duration-with: $1 işin nə qədər davam etdiyini göstərir.
  since-with: $1 işin başlandığı andan indiyədək keçən vaxtı bildirir.
  past-habit-with: $1 keçmişdə müntəzəm olan, indi isə bəlkə də olmayan işi bildirir.
  start-stop-with: $1 hərəkətin başladığını, davam etdiyini və ya dayandığını bildirir.
  become-with: $1 yeni vəziyyətə keçidi göstərir.
  passive-with: $1 işlənəndə cümlə şəxsə və ya əşyaya nə edildiyindən bəhs edir. İşi görənin adı çəkilməyə də bilər.
  agent-with: Cümlə hərəkətin obyektindən bəhs edəndə $1 işi kimin gördüyünü göstərir.
  people-in-general-with: $1 heç kimin adını çəkmədən insanların ümumiyyətlə nə etdiyini bildirir.
  possibility-with: $1 bir şeyi qəti deyil, mümkün kimi təqdim edir.
  deduction-with: $1 danışanın əlamətlərə əsasən çıxardığı nəticəni göstərir.
  seeming-with: $1 fakt olduğunu iddia etmədən təəssüratı bildirir.
  too-much-with: $1 bir şeyin lazım olan həddi aşdığını bildirir.
  enough-with: $1 bir şeyin lazım olan həddə çatdığını bildirir.
  although-with: $1 bir faktı qəbul edir, əsas fikir isə ona baxmayaraq doğru qalır.
  unreal-condition-with: $1 gerçək olmayan, yalnız təsəvvür edilən şərti göstərir.
  unreal-result-with: $1 vəziyyət başqa cür olsaydı, nə baş verəcəyini göstərir.
  past-form-for-unreal: Burada keçmiş zaman forması keçmişi deyil, işin gerçək olmadığını bildirir.
  wish-with: $1 vəziyyətin başqa cür olması arzusunu bildirir.
  unreal-past-with: $1 baş verməmiş və artıq dəyişdirilməsi mümkün olmayan xəyali keçmişi bildirir.
  should-have-with: $1 keçmişdə nə etməyin düzgün olacağını bildirir və işin başqa cür getdiyinə işarə edir.
  have-done-with: $1 mübtədanın işi özü görmədiyini, başqasına gördürdüyünü göstərir.
  causative-with: $1 bir şəxsin və ya əşyanın başqasını hərəkətə vadar etdiyini göstərir.
  permission-with: $1 kiməsə bir işi görməyə icazə verildiyini göstərir.
  degree-result-with: $1 əlamətin yüksək dərəcəsini onun doğurduğu nəticə ilə əlaqələndirir.
  the-more-with: $1 bir dəyişikliyi, $2 isə onunla birlikdə gedən digər dəyişikliyi göstərir.
  in-step-with: $1 bir şeyin digəri ilə birlikdə dəyişdiyini göstərir.
  earlier-past-with: $1 işin keçmişdəki başqa bir andan əvvəl baş verdiyini göstərir.
  as-soon-as-with: $1 bir hadisənin digərindən dərhal sonra baş verdiyini göstərir.
  until-with: $1 işin hansı ana qədər davam etdiyini göstərir.
  empty-negative: $1 işlənəndə feil inkar forması alır, amma bu, quruluşun tələbidir və heç nəyi inkar etmir.
  not-only-with: $1 məsələnin birinci fikirlə bitmədiyini bildirir, $2 isə yeni fikir əlavə edir.
  either-or-with: $1 variantları sadalayır, onlardan biri gerçəkləşməlidir.
  neither-nor-with: $1 sadalanan variantların hər birini bir-bir inkar edir.
  whose-with: $1 şəxsi və ya əşyanı ona məxsus olan bir şey vasitəsilə təsvir edir.
  where-clause-with: $1 yeri orada baş verənlər vasitəsilə təsvir edir.
  extra-information: Bu hissə sözarası əlavə məlumat verir. Kimdən və ya nədən danışıldığı onsuz da aydındır.
  instead-with: $1 başqa bir şeylə əvəz olunanı göstərir.
  without-doing-with: $1 əsas iş görülərkən baş verməyən hərəkəti göstərir.
  preference-with: $1 iki variantı tutuşdurur və hansının üstün tutulduğunu göstərir.
  hearsay-with: $1 deyiləni və ya güman ediləni doğruluğuna zəmanət vermədən çatdırır.
  demand-takes-form: "Tövsiyə və ya tələb olunan iş hələ fakt deyil, ona görə də feil bu formanı alır: $1."
  whereas-with: $1 fərqi göstərmək üçün iki faktı qarşılaşdırır.
  despite-with: $1 nəticəni dəyişməyən maneəni göstərir.
  even-if-with: $1 bir halı fərz edir və nəticənin yenə də dəyişməyəcəyini bildirir.
  single-out-with: $1 cümlənin bir hissəsini «başqası yox, məhz bu» mənasında ayırır.
  lead-up-with: $1 olan hissə gözlənti yaradır, cümlənin qalanı isə əsas fikri açır.
  no-matter-with: $1 dərəcəni və ya seçimi açıq qoyur. Nəticə bütün hallarda eynidir.
  whether-or-not-with: $1 hər iki ehtimalı əhatə edir və heç birinin nəticəni dəyişmədiyini bildirir.
  mixed-condition: Şərt keçmişi başqa cür təsəvvür edir, nəticə isə indi vəziyyətin necə olacağını bildirir.
  past-deduction-with: $1 indi məlum olana əsasən keçmişdə nə baş verdiyi barədə ehtimal bildirir.
  accompanying-with: $1 əsas hərəkətlə yanaşı gedən hərəkəti və ya vəziyyəti göstərir.
  shared-subject: Bu qısa tərkibin öz mübtədası yoxdur. İşi əsas feilin mübtədası görür.
  action-as-noun-with: $1 hərəkəti isimləşdirir, beləliklə, o, mübtəda və ya tamamlıq ola bilir.
  formal-link-with: $1 fikrin əsasını və ya nəyə aid olduğunu rəsmi üslubda bildirir.
  tendency-with: $1 bir şeyin həmişə olmasa da, çox vaxt baş verdiyini bildirir.
  partial-denial-with: $1 fikrin yalnız bir hissəsini və ya bir yozumunu inkar edir. Qalanı doğru ola bilər.
  provided-with: $1 şərt qoyur. Razılaşma yalnız bu şərt yerinə yetiriləndə qüvvədə olur.
  in-case-with: $1 baş verə biləcək və hazırlıq tələb edən halı göstərir.
  otherwise-with: $1 deyilən iş görülməsə, nə baş verəcəyini bildirir.
  only-after-with: $1 işin daha tez deyil, məhz həmin anda baş verdiyini vurğulayır.
  as-if-with: $1 vəziyyəti xəyali bir vəziyyətə bənzədir.
  just-as-with: $1 oxşarlıq bildirir. Bir halda doğru olan digərində də doğrudur.
  let-alone-with: $1 iki halı əlaqələndirir. Biri şübhəlidirsə, o birindən heç söhbət gedə bilməz.
  far-from-with: $1 təsviri rədd edir və əksinin həqiqətə daha yaxın olduğuna işarə edir.
  not-so-much-with: $1 iki təsviri tutuşdurur və daha dəqiq olanı üstün tutur.
  double-negative: Burada iki inkar bir-birini aradan qaldırır və ehtiyatlı və ya vurğulu təsdiq yaradır.
  understatement-with: $1 fikri təmkinlə ifadə edir, dinləyən isə daha kəskin mənanı özü başa düşür.
  rhetorical-question: Bu sual cavab tələb etmir. O, cavabın onsuz da aydın olduğuna işarə edərək fikri çatdırır.
  parallel-halves: Hər iki hissə eyni cür qurulub, ona görə də fərqli sözlər nəzərə çarpır.
  formal-duty-with: Rəsmi mətnlərdə $1 şəxsin nə etməyə borclu olduğunu müəyyən edir.
  formal-right-with: Rəsmi mətnlərdə $1 şəxsin nə etməyə hüququ olduğunu bildirir.
  remote-condition-with: $1 az ehtimal olunan, amma mümkün halı rəsmi üslubda bildirir.
  extent-with: $1 fikrin doğru olub-olmadığını deyil, nə dərəcədə doğru olduğunu bildirir.
  deny-inference-with: $1 faktı qəbul edir, amma ondan çıxarıla biləcək nəticəni rədd edir.
  soften-with: $1 fikri yumşaldır və qarşı tərəfin rəyinə də yer saxlayır.
  tactful-refusal-with: $1 imtinanı istəksizlik kimi deyil, təəssüf və ya şəraitin tələbi kimi təqdim edir.
  literary-form: $1 rəsmi və ya bədii dilə xasdır. Gündəlik danışıqda daha sadə forma işlənir.
  foreshadow-with: $1 keçmişdəki bir andan baxaraq sonralar baş verəcək hadisəni bildirir.
  nested-clauses: Bir cümlə digərinin içindədir. Hər biri öz söz sırasını saxlayır və böyük cümlənin bir üzvü kimi çıxış edir.
  were-it-not-with: $1 bir şeyin həlledici olduğunu göstərmək üçün onun yoxluğunu fərz edir.
  on-the-verge-with: $1 hadisənin baş verməsinə lap az qalan anı bildirir.
  nearly-with: $1 işin baş verməsinə az qaldığını, amma baş vermədiyini bildirir.
  repeat-left-out: Təkrarlanacaq sözlər buraxılır. Dinləyən onları cümlənin digər hissəsindən bərpa edir.
  stand-in-word: $1 artıq deyilmiş sözləri əvəz edir, onları təkrarlamağa ehtiyac qalmır.
  former-latter-with: $1 adı çəkilən iki şeydən birincisinə, $2 isə ikincisinə işarə edir.
  respectively-with: $1 iki siyahını sıra ilə, birincini birinci ilə, ikincini ikinci ilə uyğunlaşdırır.
  concede-return-with: $1 bir fikri qəbul edir, $2 isə danışanın əsl demək istədiyinə qayıdır.
  all-the-more-with: $1 müəyyən səbəbin bir şeyi daha da gücləndirdiyini bildirir.
