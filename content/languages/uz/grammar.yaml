labels:
  DEFINITE: aniqlik
  INDEFINITE: noaniqlik
  SINGULAR: birlik
  PLURAL: koʻplik
  DUAL: ikkilik son
  MASCULINE: erkak jinsi
  FEMININE: ayol jinsi
  NEUTER: oʻrta jins
  COMMON_GENDER: umumiy jins
  ANIMATE: jonli
  INANIMATE: jonsiz
  NOUN_CLASS: ot sinfi
  CLASSIFIER: hisob soʻzi
  FIRST_PERSON: birinchi shaxs
  SECOND_PERSON: ikkinchi shaxs
  THIRD_PERSON: uchinchi shaxs
  INCLUSIVE: tinglovchi bilan
  EXCLUSIVE: tinglovchisiz
  SUBJECT: ega
  OBJECT: toʻldiruvchi
  TOPIC: mavzu
  FOCUS: mantiqiy urgʻu
  EMPHASIS: taʼkid
  CONTRAST: zidlash
  NOMINATIVE: bosh kelishik
  ACCUSATIVE: tushum kelishigi
  GENITIVE: qaratqich kelishigi
  DATIVE: joʻnalish kelishigi
  INSTRUMENTAL: vosita kelishigi
  LOCATIVE: oʻrin-payt kelishigi
  PREPOSITIONAL: predlogli kelishik
  ABLATIVE: chiqish kelishigi
  VOCATIVE: murojaat shakli
  PARTITIVE: qism shakli
  ERGATIVE: bajaruvchi shakli
  OBLIQUE: vositali kelishik
  COMITATIVE: birgalik
  ABESSIVE: yoʻqlik shakli
  INESSIVE: ichida
  ELATIVE: ichidan
  ILLATIVE: ichiga
  ADESSIVE: ustida, yonida
  ALLATIVE: tomonga
  SUPERESSIVE: ustida
  SUBLATIVE: ustiga
  DELATIVE: ustidan, haqida
  ESSIVE: sifatida
  TRANSLATIVE: oʻzgarish shakli
  TERMINATIVE: chegara shakli
  POSSESSIVE: egalik
  CONSTRUCT: bogʻlangan ot shakli
  EZAFE: izofa
  PRESENT: hozirgi zamon
  PAST: oʻtgan zamon
  FUTURE: kelasi zamon
  PERFECT: natijali oʻtgan zamon
  PAST_PERFECT: uzoq oʻtgan zamon
  IMPERFECT: davomli oʻtgan zamon
  AORIST: oddiy oʻtgan zamon
  PROGRESSIVE: davom etayotgan ish
  HABITUAL: odatiy ish
  PERFECTIVE: tugallangan
  IMPERFECTIVE: tugallanmagan
  EXPERIENTIAL: boshdan kechirilgan
  RESULTATIVE: natija
  DURATIVE: davomli holat
  CHANGE_OF_STATE: yangi holat
  DIRECTIONAL: yoʻnalish
  INDICATIVE: xabar mayli
  SUBJUNCTIVE: istak-faraz mayli
  CONDITIONAL: shart mayli
  IMPERATIVE: buyruq mayli
  JUSSIVE: undash shakli
  OPTATIVE: istak
  VOLITIONAL: niyat
  NECESSITATIVE: zaruriyat
  POTENTIAL: imkoniyat
  EVIDENTIAL: eshitilganlik
  PRESUMPTIVE: taxmin
  INFINITIVE: infinitiv
  SUPINE: supin
  STEM: negiz
  PARTICIPLE: sifatdosh
  GERUND: gerundiy
  CONVERB: ravishdosh
  VERBAL_NOUN: harakat nomi
  ATTRIBUTIVE: aniqlovchi shakl
  ADVERBIAL: ravish shakli
  PASSIVE: majhul nisbat
  CAUSATIVE: orttirma nisbat
  REFLEXIVE: oʻzlik
  RECIPROCAL: bir-birini
  APPLICATIVE: birov uchun
  ACTOR_VOICE: markazda bajaruvchi
  OBJECT_VOICE: markazda obyekt
  LOCATIVE_VOICE: markazda manzil
  COMPARATIVE: qiyosiy daraja
  SUPERLATIVE: orttirma daraja
  FAMILIAR: norasmiy
  POLITE: xushmuomala shakl
  HONORIFIC: hurmat shakli
  HUMBLE: kamtarlik shakli
  SOFTENER: yumshatuvchi soʻz
  QUESTION: soʻroq
  RELATIVE: nisbiy soʻz
  LINKER: bogʻlovchi soʻz
  QUOTATIVE: koʻchirma belgisi
  NOMINALIZER: otlashtiruvchi
  NEGATIVE: inkor
  AUXILIARY: yordamchi feʼl
  COPULA: bogʻlama
  PLACEHOLDER: shakliy soʻz
  IMPERSONAL: shaxssiz
  PARTICLE: yuklama
  PART: ikkinchi qism

notes:
  subject-first: Ega odatda gap boshida keladi, shunda kim yoki nima haqida soʻz borayotgani darrov bilinadi.
  subject-before-verb: Ega feʼldan oldin keladi. Avval kim yoki nima ekani, keyin nima qilishi aytiladi.
  subject-after-verb-second: Gap boshqa boʻlak bilan boshlansa, feʼl ikkinchi oʻrinda qoladi, ega esa undan keyinga oʻtadi.
  subject-after-verb: Avval feʼl aytiladi, kim yoki nima ekanini bildiruvchi ega undan keyin keladi.
  subject-after-verb-in-question: Soʻroq gapda ega feʼldan keyinga, yordamchi feʼl boʻlsa, oʻshandan keyinga oʻtadi.
  subject-before-complement: Avval shaxs yoki narsani, keyin uning kim, nima yoki qanday ekanini ayting.
  subject-after-complement: Avval tavsif, keyin tavsiflanayotgan shaxs yoki narsa keladi.
  new-subject-last: Tinglovchi uchun yangilik boʻlgan ega gap oxiriga qoldiriladi.
  existing-thing-after-verb: Biror narsa borligini aytish uchun avval feʼlni, keyin oʻsha narsani ayting.
  placeholder-subject: $1 feʼl yonida ega oʻrnini toʻldiradi, lekin oʻzi hech narsani atamaydi.
  verb-after-subject: Feʼl egadan keyin keladi. Avval kim yoki nima ekanini, keyin harakat yoki holatini ayting.
  verb-second: Bosh gap qaysi boʻlak bilan boshlanmasin, feʼl ikkinchi oʻrinda turadi.
  verb-last: Feʼl gap oxirida keladi. Kim, nima, qayerda va qachon — hammasi undan oldin aytiladi.
  verb-last-after: $1 bilan boshlangan gapda feʼl eng oxirida keladi.
  verb-last-in-subclause: Ergash gapda feʼl oxirida keladi.
  verb-first: Feʼl odatda gap boshida keladi. Avval nima boʻlayotgani, keyin unda kim qatnashayotgani aytiladi.
  verb-first-no-subject: Bu yerda ega aytilmaydi, shuning uchun gap birdan feʼl bilan boshlanishi mumkin.
  verb-first-after-clause: Boshdagi ergash gap birinchi oʻrinni egallaydi, shuning uchun asosiy feʼl darhol undan keyin keladi.
  verb-first-in-question: Gapning feʼl bilan boshlanishi bu «ha» yoki «yoʻq» deb javob beriladigan savol ekanini bildiradi.
  verb-first-in-command: Buyruq feʼl bilan boshlanadi, shunda tinglovchi nima qilish kerakligini darrov eshitadi.
  verb-after-question-word: Avval soʻroq soʻzi, darhol uning ketidan feʼl keladi.
  verb-after-opener: Boshdagi boʻlak gapga zamin yaratadi, ketidan kelgan feʼl esa nima boʻlishini aytadi.
  verb-after-linker: Gap bogʻlovchi bilan boshlanadi, feʼl esa oddiy darak gapdagidek undan keyin keladi.
  verb-before-object: Avval feʼl, keyin uning maʼnosini toʻldiruvchi soʻzlar keladi.
  verb-after-object: Avval feʼlning maʼnosini toʻldiruvchi soʻzlar, keyin feʼlning oʻzi keladi.
  verb-before-clause: Feʼl oldin keladi va fikrni tugallaydigan gapga yoʻl ochadi.
  verb-before-new-subject: Gap yangi shaxs yoki narsani tanishtirsa, feʼl undan oldin keladi.
  verb-before-subject-after: Gap $1 bilan boshlansa, feʼl egadan oldinga oʻtadi.
  verb-first-in-condition: Feʼlning boshda kelishi bu gap shart ekanini bildiradi, bogʻlovchi kerak boʻlmaydi.
  verb-after-experiencer: Avval his qilayotgan, ehtiyoji yoki biror narsasi bor shaxs, keyin feʼl keladi.
  second-verb-last: Feʼlning faqat birinchi qismi oldinda turadi. Qolgani gap oxiriga oʻtadi.
  second-verb-follows: Birinchi feʼl oldin, uning maʼnosini toʻldiruvchi qism keyin keladi.
  helper-before-verb: Yordamchi feʼl harakatni bildiruvchi feʼldan oldin keladi.
  helper-after-verb: Avval harakat aytiladi. Yordamchi qism undan keyin kelib, zamon, imkoniyat, zaruriyat yoki munosabatni bildiradi.
  main-verb-before-helper: Harakatni bildiruvchi feʼl yordamchi feʼldan oldin keladi.
  verbs-together: Feʼlning qismlari yonma-yon turadi va bir butun boʻlib keladi.
  verbs-in-time-order: Ketma-ket feʼllar voqealar tartibida keladi. Oldin boʻlgan ish oldin aytiladi.
  result-after-verb: Avval harakat, keyin uning natijasi yoki yoʻnalishini bildiruvchi soʻz keladi.
  object-after-verb: Toʻldiruvchi feʼldan keyin keladi. Avval harakat, keyin u kimga yoki nimaga qaratilgani aytiladi.
  object-before-verb: Toʻldiruvchi feʼldan oldin keladi. Avval harakat qaratilgan shaxs yoki narsa, keyin harakat aytiladi.
  object-between-verbs: Feʼlning ikki qismi qolip hosil qiladi, toʻldiruvchi ularning orasida turadi.
  object-after-subject: Ishni bajaruvchi odatda harakat qaratilgan shaxs yoki narsadan oldin aytiladi.
  object-after-receiver: Avval kim olishini, keyin nima olishini ayting.
  object-before-receiver: Avval berilayotgan narsani, keyin kimga yoki nimaga berilishini ayting.
  object-before-verb-with: $1 toʻldiruvchini feʼldan oldinga olib chiqadi, feʼl esa u bilan nima qilinishini aytadi.
  receiver-before-object: Oluvchi shaxs berilayotgan, koʻrsatilayotgan yoki aytilayotgan narsadan oldin keladi.
  receiver-after-object: Avval narsani, keyin u kimga berilishini ayting.
  receiver-after-verb: Harakat yoʻnaltirilgan shaxs feʼldan keyin keladi.
  receiver-before-verb: Harakat yoʻnaltirilgan shaxs feʼldan oldin aytiladi.
  pronoun-before-verb: Ot feʼldan keyin keladigan oʻrinlarda ham qisqa, urgʻusiz olmosh feʼldan oldin turadi.
  pronoun-attached-after-verb: Feʼlning bu shaklida qisqa olmosh undan keyin keladi va unga qoʻshib aytiladi.
  pronoun-early: Qisqa olmosh maʼlum narsani bildiradi, shuning uchun yangi tafsilotlardan oldin keladi.
  clitic-second: Qisqa, urgʻusiz soʻzlar gapni boshlay olmaydi. Ular darhol birinchi soʻz yoki birikmadan keyin keladi.
  clitic-cluster: Qisqa, urgʻusiz soʻzlar oldingi soʻzga qoʻshib aytiladi va qatʼiy tartibda keladi.
  complement-after-verb: Shaxs yoki narsaning kim, nima yoki qanday ekani, nimaga aylanishi feʼldan keyin aytiladi.
  complement-before-verb: Shaxs yoki narsaning kim, nima yoki qanday ekani, nimaga aylanishi feʼldan oldin aytiladi.
  complement-after-subject: Tavsif oʻzi tegishli boʻlgan shaxs yoki narsadan keyin keladi.
  complement-first: Tavsif soʻzlovchining asosiy fikri sifatida gap boshida keladi.
  complement-after-object: Avval toʻldiruvchini, keyin uning nima ekanini, nimaga aylanishini yoki qanday atalishini ayting.
  topic-first: Gapda avval mavzu aytiladi, keyin u haqida fikr bildiriladi.
  topic-before-comment: Gap boshqa soʻzlar bilan boshlansa ham, mavzu oʻzi haqidagi fikrdan oldin keladi.
  subject-after-topic: Mavzu gap doirasini belgilaydi, ega esa shu doirada kim yoki nima muhimligini aytadi.
  focus-before-verb: Yangi yoki eng muhim maʼlumot bevosita feʼlning oldida turadi.
  verb-after-focus: Feʼl darhol asosiy urgʻu tushgan soʻzlardan keyin keladi.
  focus-last: Maʼlum narsa oldin aytiladi, yangi yoki muhim qism esa oxiriga qoldiriladi.
  emphasis-first: Boʻlakni gap boshiga chiqarish uni taʼkidlaydi yoki boshqa narsaga qarshi qoʻyadi.
  experiencer-first: His qilayotgan, ehtiyoji yoki biror narsasi bor shaxs grammatik ega boʻlmasa ham, gap boshida keladi.
  experiencer-before-verb: Shaxs uning hissi, ehtiyoji yoki nimasi borligini bildiruvchi soʻzdan oldin aytiladi.
  experiencer-after-verb: Avval his, ehtiyoj yoki holat, keyin bu kimga tegishli ekani aytiladi.
  thing-after-experiencer: Avval shaxs, keyin unda bor, unga yoqadigan yoki kerak boʻlgan narsa aytiladi.
  doer-after-verb: Gap boshqa narsa haqida boʻlsa ham, ishni bajaruvchi feʼldan keyin keladi.
  doer-before-verb: Ishni bajaruvchi grammatik ega boʻlmasa ham, feʼldan oldin keladi.
  time-first: Payt bildiruvchi boʻlak gap boshida kelib, qolgan hamma narsaga zamin yaratishi mumkin.
  time-before-verb: Avval vaqtni, keyin nima boʻlishini yoki ahvol qandayligini ayting.
  time-after-verb: Payt feʼldan keyin keladi, faqat gapga zamin yaratish uchun oldinga chiqariladi.
  time-after-subject: Payt oldinroq, darhol soʻz borayotgan shaxs yoki narsadan keyin keladi.
  time-before-place: Ikkalasi ham aytilsa, payt odatda oʻrindan oldin keladi.
  frequency-before-verb: Ishning qanchalik tez-tez boʻlishini yoki boʻlgan-boʻlmaganini bildiruvchi qisqa soʻzlar asosiy feʼldan oldin keladi.
  frequency-after-verb: Ishning qanchalik tez-tez boʻlishini yoki boʻlgan-boʻlmaganini bildiruvchi qisqa soʻzlar tuslangan feʼldan keyin keladi.
  duration-after-verb: Ish qancha davom etishi yoki necha marta boʻlishi feʼldan keyin aytiladi.
  place-first: Oʻrin gap boshida kelib, u yerda nima borligi yoki nima boʻlishiga zamin yaratishi mumkin.
  place-after-verb: Avval feʼl keladi, qayerda, qayerga yoki qayerdan ekani undan keyin aytiladi.
  place-before-verb: Qayerda, qayerga yoki qayerdan ekani feʼldan oldin aytiladi.
  place-before-time: Oʻrin odatda paytdan oldin keladi — avval qayerda, keyin qachon.
  place-after-subject: Avval shaxs yoki narsani, keyin joyni ayting.
  destination-after-verb: Borib yetiladigan joy harakatning natijasi sifatida feʼldan keyin keladi.
  manner-after-verb: Avval harakatni ayting, keyin qanday, nega, qancha yoki kim bilan ekanini qoʻshing.
  manner-before-verb: Qanday, nega, qancha yoki kim bilan ekani feʼldan oldin aytiladi.
  manner-after-object: Feʼl bilan toʻldiruvchi birga turadi, hol ulardan keyin keladi.
  manner-first: Sabab yoki holat gap boshida kelib, keyingi fikrga zamin boʻlishi mumkin.
  manner-after-subject: Feʼl tushirib qoldirilganda tarzni bildiruvchi soʻzlar bevosita egadan keyin keladi.
  detail-before-description: Belgining darajasini koʻrsatuvchi yoki uni aniqlashtiruvchi soʻzlar undan oldin keladi.
  detail-after-description: Avval belgini, keyin uning darajasini koʻrsatuvchi yoki uni aniqlashtiruvchi soʻzlarni ayting.
  detail-between-verbs: Harakatning tafsilotlari feʼlning ikki qismi orasida keladi.
  coverb-before-verb: $1 qatnashgan birikma zamin hozirlaydi, shuning uchun asosiy harakat yoki tavsifdan oldin keladi.
  standard-before-adjective: Avval nima bilan solishtirayotganingizni, keyin solishtirilayotgan belgini ayting.
  standard-after-adjective: Avval belgini, keyin nima bilan solishtirayotganingizni ayting.
  comparison-first: Ikki narsa birga oʻzgarsa, har bir qism ortish yoki kamayishni bildiruvchi soʻzlar bilan boshlanadi.
  long-phrase-last: Gapning asosi boʻlinib ketmasligi uchun uzun birikma yoki qoʻshimcha fikr oxiriga qoldirilishi mumkin.
  question-word-first: Soʻroq soʻzi gap boshida keladi, shunda nima soʻralayotgani darrov bilinadi.
  question-word-in-place: Soʻroq soʻzi gap boshiga koʻchmaydi. Javob qayerda tursa, u ham oʻsha yerda turadi.
  question-word-before-verb: Soʻroq soʻzi bevosita feʼlning oldida, asosiy urgʻu tushadigan oʻrinda turadi.
  question-particle-first: $1 gap boshida kelib, uni savolga aylantiradi.
  question-particle-last: Gap oxiridagi $1 savolni bildiradi. Boshqa soʻzlarning tartibi oʻzgarmaydi.
  question-particle-after-focus: $1 savol hosil qiladi va darhol soʻralayotgan soʻzdan keyin keladi.
  negation-before-verb: Inkor soʻzi oʻzi inkor qilayotgan feʼldan oldin keladi.
  negation-after-verb: Inkor soʻzi zamonni koʻrsatuvchi feʼldan keyin keladi.
  negation-before-verb-in-subclause: Ergash gapda inkor soʻzi feʼldan oldin keladi.
  negation-before-denied: Inkor soʻzi bevosita inkor qilinayotgan qismning oldida turadi.
  negation-after-denied: Avval narsa yoki belgini ayting, keyin uni inkor soʻzi bilan rad eting.
  negation-first: Inkor soʻzi gap boshida kelib, oʻzidan keyingi fikrni inkor qiladi.
  negation-last: Inkor soʻzi oxirida kelib, oʻzidan oldin aytilganlarni inkor qiladi.
  verb-after-negation: Avval inkor soʻzi, keyin inkor qilinayotgan feʼl keladi.
  adverb-before-verb: Fikrni cheklaydigan yoki unga tus beradigan qisqa soʻz harakat yoki tavsifdan oldin keladi.
  adverb-after-verb: Fikrni cheklaydigan yoki unga tus beradigan qisqa soʻz zamonni koʻrsatuvchi feʼldan keyin keladi.
  comment-first: Soʻzlovchining butun fikrga munosabatini bildiruvchi soʻz gap boshida kelishi mumkin.
  particle-first: $1 gap boshida kelib, qanday fikr aytilishidan darak beradi.
  particle-second: $1 gapni boshlay olmaydi. U birinchi soʻz yoki birikmadan keyin keladi.
  particle-last: $1 oxirida kelib, oʻzidan oldin aytilgan hamma gapga tus beradi.
  particle-before-focus: $1 bevosita oʻzi ajratib koʻrsatayotgan soʻzlardan oldin turadi. Oʻrni oʻzgarsa, maʼno ham oʻzgaradi.
  particle-after-focus: $1 bevosita oʻzi ajratib koʻrsatayotgan soʻzlardan keyin turadi. Oʻrni oʻzgarsa, maʼno ham oʻzgaradi.
  marker-before-verb: $1 feʼldan oldin kelib, ish qachon boʻlishini yoki qaysi bosqichda ekanini koʻrsatadi.
  marker-after-verb: $1 feʼldan keyin kelib, ish tugaganini, davom etayotganini yoki hali oldinda ekanini koʻrsatadi.
  response-first: Salom, munosabat yoki qisqa javob eng oldin, keyingi gapdan alohida aytiladi.
  address-first: Tinglovchini avval atash uning diqqatini tortadi. Undalma gap boʻlagi hisoblanmaydi.
  address-last: Tinglovchining ismini fikr tugagach, oxirida qoʻshish mumkin.
  courtesy-before-verb: Iltifot soʻzi feʼldan oldin kelib, iltimosni boshidanoq yumshatadi.
  courtesy-last: Oxiridagi iltifot soʻzi butun gapni muloyim qiladi.
  tag-last: Oxiriga qoʻshilgan qisqa savol tinglovchini tasdiqlashga undaydi.
  aside-after-phrase: Izoh oʻzi tegishli boʻlgan soʻzlardan keyin keladi. Gap usiz ham tugal boʻladi.
  fragment-alone: Qisqa javob yoki xitob uchun toʻliq gap shart emas. Qolgani vaziyatdan anglashiladi.
  linker-first: Bogʻlovchi soʻz gap boshida kelib, uning qolgan qism bilan qanday bogʻlanishini koʻrsatadi.
  linker-last: Bogʻlovchi soʻz oʻz qismining oxirida kelib, uni butunligicha gapning qolganiga bogʻlaydi.
  linker-between-clauses: Bu soʻz ikki teng gapni bogʻlaydi va ularning orasida turadi. Har birida oʻz tartibi saqlanadi.
  linker-opens-sentence: Boshdagi bogʻlovchi soʻz bu fikrni oldin aytilganlarga bogʻlaydi.
  linker-after-subject: Bu bogʻlovchi gap ichida, soʻz borayotgan shaxs yoki narsadan keyin turadi.
  linker-after-verb: Bu bogʻlovchi gap boshida emas, feʼldan keyin keladi.
  linker-before-verb: Bu bogʻlovchi oʻzi kiritayotgan harakat yoki tavsifdan oldin keladi.
  linker-takes-first-place: $1 gapda birinchi oʻrinni egallaydi, shuning uchun feʼl darhol undan keyin keladi.
  correlative-opens-main: $1 oldingi gapga ishora qilib, undan kelib chiqadigan fikrni boshlaydi.
  relative-word-first: Otga ishora qiluvchi soʻz vazifasidan qatʼi nazar aniqlovchi ergash gapning boshida keladi.
  opener-first: $1 vazifasidan qatʼi nazar gap boshida keladi va oʻziga tegishli soʻzlarni ham ergashtiradi.
  relative-after-noun: Avval shaxs yoki narsani ayting. Uni aniqlovchi gap keyin keladi.
  relative-before-noun: Avval butun aniqlovchi qism, keyin u aniqlayotgan ot keladi.
  clause-before-main: Zamin yaratuvchi qism oldin kelib, asosiy fikrga olib boradi.
  clause-after-main: Avval asosiy fikr aytiladi, bu qism esa keyin kelib, uni izohlaydi yoki toʻldiradi.
  content-before-verb: Aytilgan, oʻylangan yoki istalgan narsa oldin, bu haqda xabar beruvchi feʼl keyin keladi.
  content-after-verb: Aytilgan, oʻylangan yoki istalgan narsa uni kirituvchi feʼldan keyin keladi.
  quotative-after-quote: $1 keltirilayotgan soʻz yoki fikrni ogʻzaki qoʻshtirnoqdek yopadi.
  converb-before-main: Bu feʼl oʻz qismini bogʻlovchi shaklda tugatadi va asosiy harakat hali oldinda ekanini bildiradi.
  infinitive-last: Infinitiv oʻz birikmasining oxirida, unga tegishli barcha soʻzlardan keyin keladi.
  infinitive-first: Feʼlning bu shakliga alohida ega kerak emas. U birikmani boshlaydi, tafsilotlar keyin keladi.
  reporting-verb-after-quote: Koʻchirma gapdan keyin nutq feʼli soʻzlovchidan oldin keladi.
  subject-after-particle: $1 ketidan darhol feʼl kela olmaydi. Avval ot yoki birikkan olmosh shaklidagi ega keladi.
  verb-after-clitics: Avval qisqa, urgʻusiz soʻzlar oʻzining qatʼiy oʻrnini egallaydi, feʼl ulardan keyin keladi.
  adjective-before-noun: Belgi bildiruvchi soʻz otdan oldin keladi.
  adjective-after-noun: Avval ot, keyin uning belgisini bildiruvchi soʻz keladi.
  word-before-noun: $1 oʻzi tegishli boʻlgan otdan oldin keladi.
  word-after-noun: $1 oʻzi tegishli boʻlgan otdan keyin keladi.
  word-before-word: Birga ishlatilganda avval $1, keyin $2 keladi.
  owner-before-thing: Avval narsaning egasi, keyin unga qarashli narsa aytiladi.
  owner-after-thing: Avval narsa, keyin uning kimniki ekani aytiladi.
  definite-known: $1 qaysi shaxs yoki narsa nazarda tutilgani tinglovchiga maʼlum ekanini koʻrsatadi.
  indefinite-new: $1 tinglovchiga hali notanish shaxs yoki narsani gapga kiritadi.
  definite-ending: Aniq, maʼlum narsa nazarda tutilganini alohida soʻz emas, qoʻshimcha koʻrsatadi.
  definite-for-general: Butun bir turni yoki umumiy tushunchani bildirgan ot aniqlik shaklida keladi.
  definite-repeated: Ot aniqlik shaklida boʻlsa, uning aniqlovchisi ham aniqlik belgisini oladi.
  no-article: Ot muayyan narsani emas, kasb, modda yoki turni bildirsa, artikl olmaydi.
  partitive-amount: $1 narsaning hammasini emas, noaniq bir miqdorini bildiradi.
  article-agrees: Artikl otga moslashib, shaklini oʻzgartiradi.
  adjective-agrees: Belgi bildiruvchi soʻz oʻzi tavsiflayotgan shaxs yoki narsaga moslashib, shaklini oʻzgartiradi.
  adjective-ending-after: Sifatning qoʻshimchasi oldida nima turganiga bogʻliq. Bu yerda uning oldida $1 turibdi.
  adjective-is-verb: Belgi bildiruvchi soʻzning oʻzi feʼl vazifasini bajara oladi, shuning uchun bogʻlama kerak emas.
  word-agrees-with: $1 oʻz shaklini $2 soʻziga qarab oladi va u bilan birga oʻzgaradi.
  noun-gender: $1 soʻzining grammatik jinsi — $2. Unga bogʻlangan soʻzlar ham shunga moslashadi.
  noun-class-agrees: $1 oti muayyan sinfga kiradi, unga tegishli soʻzlar shu sinfning belgisini oladi.
  things-plural-as-singular: Koʻplikdagi ot odamlarni emas, narsalarni bildirsa, unga moslashuvchi soʻzlar birlikda qoladi.
  plural-form: Bittadan koʻp nazarda tutilgani uchun soʻz koʻplik shaklida keladi.
  plural-with: $1 bittadan koʻp nazarda tutilganini koʻrsatadi.
  word-never-changes: Bunday ishlatilganda $1 bir xil shaklda qoladi va boshqa soʻzlarga moslashmaydi.
  doubling: Soʻzni takrorlash xilma-xillik yoki takrorni bildirishi, maʼnoni kuchaytirishi yoki yumshatishi mumkin.
  singular-after-number: Son yoki miqdor soʻzi nechtaligini aytib turibdi, shuning uchun ot birlikda qoladi.
  number-takes-form: $1 bilan kelganda sanalayotgan yoki oʻlchanayotgan narsa oladigan shakl — $2.
  dual-for-two: Roppa-rosa ikkita shaxs yoki narsa uchun koʻplikdan farqli alohida shakl bor.
  classifier-needed: Biror narsani sanash yoki koʻrsatish uchun $1 kabi hisob soʻzini qoʻshing.
  classifier-for-noun: Har bir turdagi narsaning oʻz hisob soʻzi bor. $2 uchun $1 ishlatiladi.
  preposition-takes-case: $1 ketidan kelgan ot va unga bogʻlangan soʻzlar oladigan shakl — $2.
  postposition-takes-case: $1 otdan keyin keladi. Bunda ot oladigan shakl — $2.
  verb-takes-case: $1 bilan bogʻlangan shaxs yoki narsa oladigan shakl — $2. Ikkalasini birga yodlang.
  subject-case: Ega oladigan shakl — $1. Ega qayerda turmasin, bu shakl uning vazifasini koʻrsatadi.
  object-case: Harakat qaratilgan shaxs yoki narsa oladigan shakl — $1.
  receiver-case: Biror narsa beriladigan, koʻrsatiladigan yoki aytiladigan shaxs oladigan shakl — $1.
  owner-case: Narsaning egasini bildiruvchi soʻz oladigan shakl — $1.
  experiencer-case: His qilayotgan, ehtiyoji yoki biror narsasi bor shaxs oladigan shakl — $1.
  complement-case: Bu feʼl bilan kimningdir kim ekanini yoki kimga aylanishini bildiruvchi soʻz oladigan shakl — $1.
  location-case: Narsa qayerda ekanini yoki ish qayerda boʻlishini aytish uchun kerakli shakl — $1.
  destination-case: Harakat qayerga yoʻnalganini aytish uchun kerakli shakl — $1.
  source-case: Biror narsa qayerdan boshlanishini yoki kelishini aytish uchun kerakli shakl — $1.
  means-case: Ishda foydalanilgan qurol, ulov yoki hamrohni bildiruvchi soʻz oladigan shakl — $1.
  time-case: Bunday payt ifodasi oladigan shakl — $1.
  negation-case: Inkor gapda yoʻq boʻlgan yoki inkor qilinayotgan narsa oladigan shakl — $1.
  address-form: Kishini chaqirganda yoki unga murojaat qilganda ism yoki unvon maxsus shaklga kiradi.
  specific-object-marked: Aniq bir narsa nazarda tutilsa, toʻldiruvchi belgi oladi, qaysi biri ekani muhim boʻlmasa, belgisiz keladi.
  animate-object: Odam yoki hayvonni bildirgan toʻldiruvchi jonsiz narsani bildirganidan boshqacha belgilanadi.
  whole-or-partial-object: Toʻldiruvchining shakli harakat uni toʻliq qamraganini yoki qisman, tugallanmagan ekanini koʻrsatadi.
  ergative-doer: Bunday feʼl tugallangan ishni bildirganda bajaruvchi maxsus belgi oladi.
  topic-marker: $1 gap nima haqida ekanini belgilaydi. Qolgan qism u haqida xabar beradi.
  subject-marker: $1 egani, yaʼni harakat qilayotgan, mavjud boʻlgan yoki tavsiflanayotgan shaxs yoki narsani belgilaydi.
  object-marker: $1 toʻldiruvchini, yaʼni harakat qaratilgan shaxs yoki narsani belgilaydi.
  receiver-marker: $1 narsa kimga berilishini yoki ish kim uchun qilinishini koʻrsatadi.
  place-marker: $1 shaxs yoki narsa qayerda ekanini koʻrsatadi.
  action-place-marker: $1 narsa shunchaki turgan joyni emas, ish bajariladigan joyni koʻrsatadi.
  destination-marker: $1 harakat qayerga yoʻnalganini koʻrsatadi.
  source-marker: $1 biror narsa qayerdan boshlanishini yoki kelishini koʻrsatadi.
  time-marker: $1 ish sodir boʻladigan vaqtni koʻrsatadi.
  means-marker: $1 foydalanilgan qurol, ulov yoki usulni koʻrsatadi.
  position-noun: $1 joylashuvni bildiradi va otga bogʻlanib, narsa aynan qayerda ekanini aytadi.
  modifier-linker: $1 aniqlovchini aniqlanayotgan soʻzga bogʻlaydi.
  possession-with: $1 narsani uning egasi bilan bogʻlaydi.
  possessive-ending: Narsa nomiga qoʻshilgan qoʻshimcha uning kimniki ekanini koʻrsatadi.
  possessive-agrees: Kimniki ekanini bildiruvchi soʻz qarashli narsaga moslashadi.
  own-possessive: Narsa shu gapning egasiga qarashli boʻlsa, $1 ishlatiladi.
  ezafe-link: Otga qoʻshilgan bogʻlovchi unli uni keyingi aniqlovchi yoki qaratqichga bogʻlaydi.
  construct-state: Ikki ot zanjir hosil qiladi, narsa egasidan oldin keladi. Faqat oxirgisi artikl olishi mumkin.
  pronoun-in-word: Bu yerda olmosh alohida turmaydi, boshqa soʻzning tarkibiga kiradi.
  pronoun-repeats-noun: $1 gapning boshqa joyida ham aytilgan shaxs yoki narsaga ishora qiladi. Bu qurilmada ikkalasi ham ishlatiladi.
  reflexive-verb: Bu maʼnoda feʼl egaga ishora qiluvchi $1 bilan birga keladi.
  inclusive-we: Ikkalasi ham «biz» degani, lekin $1 tinglovchini oʻz ichiga oladi, $2 esa olmaydi.
  verb-agrees: Feʼl egaga moslashib, shaklini oʻzgartiradi.
  verb-agrees-gender: Feʼlning bu shakli eganing jinsini ham koʻrsatadi.
  verb-agrees-with-object: Bu qurilmada feʼl bajaruvchiga emas, harakat qaratilgan narsaga moslashadi.
  verb-form-after: $1 ketidan kelgan feʼl oladigan shakl — $2.
  verb-form-before: $1 oldidan kelgan feʼl oladigan shakl — $2.
  plain-verb-with: $1 bilan kelgan feʼl hech narsa qoʻshilmagan oddiy shaklida qoladi.
  one-verb-changes: Birikmadagi faqat bitta feʼl shaxs va zamonni koʻrsatadi. Ikkinchisining shakli oʻzgarmaydi.
  verb-linker: $1 feʼlni u tobe boʻlgan soʻzga bogʻlaydi.
  auxiliary-forms-tense: $1 yordamchi feʼli asosiy feʼlga qoʻshiladi. Hosil boʻladigan shakl — $2.
  auxiliary-choice: Oʻtgan zamonda har bir feʼlning oʻz yordamchi feʼli bor. $1 uchun $2 ishlatiladi.
  helper-carries-tense: Soʻroq va inkor gaplarda $1 yordamchi feʼli kerak. Zamonni asosiy feʼl oʻrniga u koʻrsatadi.
  negative-verb: $1 — inkor feʼli. U ham feʼl vazifasini bajaradi, ham inkor qiladi.
  negative-in-verb: Inkor feʼlning tarkibida, shuning uchun alohida soʻz kerak emas.
  negative-concord: $1 yolgʻiz oʻzi inkor qilmaydi. Feʼl ham boʻlishsiz shaklda boʻlishi kerak.
  single-negative: $1 gapni inkor qilish uchun yetarli, ikkinchi inkor qoʻshilmaydi.
  split-verb: $1 — ikki qismli bitta feʼl. Uning qismlari gapda bir-biridan ajralib turishi mumkin.
  light-verb: $1 boshqa soʻz bilan birikib, bitta feʼl hosil qiladi. Asosiy maʼno oʻsha soʻzda boʻladi.
  compound-verb-nuance: Boshqa feʼldan keyin $1 oʻz maʼnosini yoʻqotib, tugallik, yoʻnalish yoki ish kim uchun qilinganini bildiradi.
  perfective-for-whole: Feʼlning bu shakli harakatni yaxlit va tugallangan qilib koʻrsatadi.
  imperfective-for-ongoing: Feʼlning bu shakli harakatni yakuniga qaramay, davom etayotgan yoki takrorlanadigan qilib koʻrsatadi.
  perfect-for-result: Bu shakl boʻlib oʻtgan, ammo hozir ham ahamiyatli ishni bildiradi.
  present-for-habit: Feʼlning bu shakli muntazam boʻladigan ishni yoki umumiy haqiqatni bildiradi.
  present-for-future: Vaqt gapning qolgan qismidan anglashilsa, hozirgi zamon shakli kelasi zamon uchun ham ishlatiladi.
  present-for-continuing: Oldin boshlanib, hali ham davom etayotgan ish hozirgi zamon shaklida aytiladi.
  perfect-for-continuing: Oldin boshlanib, hali ham davom etayotgan ish hozirgi zamonda emas, natijali oʻtgan zamon shaklida aytiladi.
  tense-matches-time: Feʼlning zamoni gapning qolgan qismi koʻrsatgan vaqtga mos kelishi kerak.
  new-situation: $1 vaziyat oʻzgarganini, endi ahvol avvalgidek emasligini koʻrsatadi.
  lasting-state: $1 harakatdan keyin ham saqlanib turgan holatni bildiradi.
  subjunctive-for-unreal: Fakt emas, istak, shubha yoki faraz aytilganda feʼl maxsus shaklga kiradi.
  hearsay-form: Feʼlning bu shakli soʻzlovchi voqeani oʻzi koʻrmaganini, eshitganini yoki xulosa qilganini bildiradi.
  linking-verb-form: $1 shakli bu harakatni keyingi feʼlga bogʻlaydi. Ikkalasining zamonini oʻsha feʼl koʻrsatadi.
  motion-verb-kind: Harakat feʼllari qanday borishga, bir marta yoki koʻp marta borishga qarab farqlanadi. Bu yerda $1 kerak.
  actor-voice: Feʼlning bu shakli ishni bajaruvchini gapning markaziga qoʻyadi.
  object-voice: Feʼlning bu shakli harakat qaratilgan shaxs yoki narsani gapning markaziga qoʻyadi.
  transitive-pair: Ish oʻz-oʻzidan boʻlsa, $1, uni kimdir qilsa, $2 ishlatiladi.
  be-for-identity: $1 shaxs yoki narsani uning kim yoki nima ekani bilan bogʻlaydi.
  be-for-state: $1 shaxs yoki narsaning nima ekanini emas, qanday holatda yoki qayerda ekanini bildiradi.
  animate-or-thing: Jonli mavjudotlar uchun $1, narsalar uchun $2 ishlatiladi.
  vowel-harmony: Qoʻshimcha yoki yuklamadagi unli oʻzidan oldingi unlilarga moslashib oʻzgaradi.
  form-by-next-sound: $1 shakli keyingi soʻzning birinchi tovushiga qarab tanlanadi.
  form-by-previous-sound: $1 shakli oʻzidan oldingi tovushga qarab tanlanadi.
  stem-changes: $1 soʻzining oxirigina emas, oʻzagi ham oʻzgaradi, shuning uchun shakllarini birma-bir yodlang.
  contraction: $1 va $2 yonma-yon kelsa, bitta soʻzga birikadi.
  polite-you: $1 notanish yoki yoshi katta kishiga qilinadigan hurmatli murojaatni bildiradi.
  polite-ending: $1 maʼnoni oʻzgartirmagan holda tinglovchiga hurmat bildiradi.
  honorific-form: $1 soʻz borayotgan shaxsga hurmat bildiradi. Uni oʻzingiz haqingizda ishlatmang.
  humble-form: $1 oʻz tomoningiz haqida kamtarona gapirib, shu orqali suhbatdoshni ulugʻlaydi.
  kin-term-as-pronoun: Kishilar yoshi va yaqinligiga mos soʻz bilan ataladi. Bu yerda $1 ishlatilgan.
  subject-in-verb: Kim ekani feʼlning shaklidan bilinadi, shuning uchun kishilik olmoshi faqat taʼkid uchun qoʻshiladi.
  left-unsaid: Vaziyatdan anglashilib turgan shaxs yoki narsa aytilmaydi.
  no-verb-be: Bu yerda bogʻlama feʼl kerak emas. Ikki qismni yonma-yon qoʻyishning oʻzi gap hosil qiladi.
  time-from-context: Feʼl zamonga qarab oʻzgarmaydi. Ish qachon boʻlishi payt soʻzlaridan yoki vaziyatdan bilinadi.
  impersonal-no-subject: Bu gap bajaruvchisi yoʻq holatni tasvirlaydi, shuning uchun unda ega yoʻq.
  no-linker-needed: Gaplar shunchaki yonma-yon turadi. Qanday bogʻlangani tartibi va mazmunidan anglashiladi.
  verb-singular-before-subject: Egadan oldin kelgan feʼl ega koʻplikda boʻlsa ham birlikda qoladi. U faqat jinsda moslashadi.
  number-opposite-gender: Uchdan oʻngacha boʻlgan sonlar erkak jinsidagi ot bilan ayol jinsi qoʻshimchasini oladi, ayol jinsidagi ot bilan esa olmaydi.
  subjunctive-for-future: $1 ketidan kelgan, hali sodir boʻlmagan voqea oddiy hozirgi yoki kelasi zamonda emas, istak-faraz maylida aytiladi.
  form-of-word: $1 bu oʻrinda alohida shaklga ega — $2.
  person-ending-on: Bu yerda shaxs qoʻshimchasini $1 oladi.
  subject-as-owner: Bunday qurilmada ega qaratqich kabi belgilanadi, feʼl esa unga mos egalik qoʻshimchasini oladi.
  neutral-degree-word: Yolgʻiz kelgan sifat qiyosni anglatadi. $1 uni oddiy xabarga aylantiradi va «juda» maʼnosini berishi shart emas.
  sums-up-before-verb: $1 oʻzidan oldin aytilgan barcha shaxs, narsa yoki holatlarni jamlaydi va feʼldan oldin turadi.
  result-reachable: Harakat bilan natija orasidagi $1 bu natijaga erishib boʻlish-boʻlmasligini bildiradi.
  verb-partner-position: Feʼl bilan bir butun boʻlgan old qoʻshimcha yoki soʻz odatda uning oldida turadi. Inkor, urgʻuli soʻz yoki buyruq uni feʼldan keyinga suradi.
  verb-marks-definite-object: Feʼlning ikki xil qoʻshimchalari bor. Biri aniq toʻldiruvchi uchun, ikkinchisi qolgan barcha hollar uchun.
  word-needed: $1 boʻlmasa, bu qurilma chala qoladi.
  word-not-needed: Bu vazifani boshqa soʻzlar bajarib turibdi, shuning uchun $1 ortiqcha.
  fixed-pair: $1 va $2 juft boʻlib ishlatiladi. Biri kelsa, ikkinchisi ham kerak.
  fixed-expression: $1 — turgʻun birikma. Soʻzlarini ham, tartibini ham oʻzgartirmay, yaxlit yodlang.
  verb-takes-preposition: $1 oʻz toʻldiruvchisiga $2 orqali bogʻlanadi. Ikkalasini birga yodlang.
  verb-takes-direct-object: $1 toʻldiruvchini oraga hech qanday soʻz qoʻshmay, bevosita oladi.
  word-for-this-sense: Bu maʼno uchun $1 kerak. Unga oʻxshash $2 boshqa oʻrinlarda ishlatiladi.
  form-needed: Bu qurilma talab qiladigan shakl — $1.
  form-matches-speaker: Bu soʻz kim gapirayotganiga, masalan, erkak yoki ayol ekaniga bogʻliq.
  form-matches-listener: Shakl tinglovchiga — uning jinsi, soni va sizga qanchalik yaqinligiga mos kelishi kerak.
  negation-with: $1 bunday gapni inkor gapga aylantiradi.
  negation-around-verb: Inkor ikki qismdan iborat. $1 feʼldan oldin, $2 esa undan keyin keladi.
  question-with: $1 qoʻshilsa, darak gap «ha» yoki «yoʻq» deb javob beriladigan savolga aylanadi.
  question-by-intonation: Savolda darak gapning tartibi saqlanishi mumkin. Uni faqat ohang yoki soʻroq belgisi ajratib turadi.
  question-by-alternatives: Tasdiq va inkor shakllarini birga aytib soʻrang, masalan, $1.
  have-with: $1 kimdadir biror narsa borligini bildiradi. Bunda shaxs ega, narsa esa toʻldiruvchi boʻladi.
  have-as-existence: Egalikni bildirish uchun $1 yordamida narsaning egasida mavjudligi aytiladi.
  existence-with: $1 biror narsaning mavjudligini yoki biror joyda borligini bildiradi.
  absence-with: $1 biror joyda yoki kimdadir biror narsa yoʻqligini bildiradi.
  like-with: $1 bilan tuzilgan gapda yoqtiruvchi shaxs ega, yoqqan narsa esa toʻldiruvchi boʻladi.
  liked-thing-is-subject: $1 bilan tuzilgan gapda shaxs emas, unga yoqqan yoki kerak boʻlgan narsa ega boʻladi.
  want-with: $1 kishi nimani olishni yoki qilishni xohlayotganini bildiradi.
  command-form: Birovga nima qilishni aytish uchun feʼlning buyruq shaklini ishlating. Tinglovchini atash shart emas.
  negative-command-with: Birovga biror ishni qilmaslikni aytish uchun $1 ishlatiladi.
  suggestion-with: $1 biror ishni birga qilish taklifini bildiradi.
  ability-with: $1 kishi biror ishni qila olishini bildiradi.
  skill-or-possibility: Oʻrganilgan koʻnikma uchun $1, sharoit imkon beradigan ish uchun $2 ishlatiladi.
  past-with: $1 ish boʻlib oʻtganini koʻrsatadi.
  past-negation-with: Ish sodir boʻlmaganini aytish uchun $1 ishlatiladi.
  future-with: $1 ish hali oldinda ekanini koʻrsatadi.
  plan-with: $1 kishi biror ishni qilmoqchi ekanini bildiradi.
  progressive-with: $1 ish soʻz borayotgan paytda davom etayotganini koʻrsatadi.
  simple-form-for-progress: Feʼlning oddiy shakli davom etayotgan ishni ham bildiradi. Buni payt soʻzi bilan aniqlashtirish mumkin.
  adverb-with: $1 belgini ishning bajarilish tarziga aylantiradi.
  comparative-with: $1 belgi birida boshqasidan ortiqroq ekanini koʻrsatadi.
  than-with: $1 nima bilan solishtirilayotganini koʻrsatadi.
  superlative-with: $1 belgisi eng ortiq boʻlganini ajratib koʻrsatadi.
  equality-with: $1 ikki shaxs yoki narsada belgi bir xil darajada ekanini bildiradi.
  necessity-with: $1 biror ishni qilish zarurligini bildiradi.
  advice-with: $1 ishni majburiyat emas, maslahat sifatida koʻrsatadi.
  reason-with: $1 sababni koʻrsatadi. Ikkinchi qismda shu sabab izohlayotgan ish aytiladi.
  contrast-with: Ikkinchi fikr birinchisidan kutilganiga zid boʻlsa, ularni $1 bogʻlaydi.
  consequence-with: $1 faktni undan kelib chiqadigan natijaga bogʻlaydi.
  request-with: $1 buyruqni muloyim iltimosga aylantiradi.
  experience-with: $1 kishining hayotida biror ish qachondir boʻlgan-boʻlmaganini bildiradi.
  already-with: $1 ish shu paytgacha, balki kutilganidan ham oldin boʻlib ulgurganini bildiradi.
  still-with: $1 holat oʻzgarmay davom etayotganini bildiradi.
  not-yet-with: Ish hozircha boʻlmagan, ammo kutilayotgan boʻlsa, $1 ishlatiladi.
  that-clause-with: $1 butun bir fikrni kimdir aytadigan, oʻylaydigan yoki biladigan narsaga aylantiradi.
  when-with: $1 bir voqeani boshqa voqeaning payti qilib koʻrsatadi.
  relative-with: $1 aniqlovchi ergash gapni otga bogʻlaydi va qaysi biri nazarda tutilganini aniqlashtiradi.
  relative-word-form: Bogʻlovchi olmosh aniqlanayotgan otga moslashadi, kelishigi esa oʻz gapidagi vazifasiga bogʻliq boʻladi.
  relative-by-verb-form: Feʼlning $1 shakli yordamida butun bir gap bogʻlovchi olmoshsiz otni aniqlab keladi.
  relative-correlative: $1 aniqlovchi ergash gapni boshlaydi, $2 esa bosh gapda unga ishora qiladi.
  condition-with: $1 haqiqatan bajarilishi mumkin boʻlgan shartni bildiradi. Natija ikkinchi qismda aytiladi.
  unless-with: $1 asosiy fikr amal qilmaydigan yagona holatni koʻrsatadi.
  as-long-as-with: $1 bir holat saqlanib tursa, ikkinchisi ham saqlanishini bildiradi.
  background-and-event: $1 davom etayotgan ishni, $2 esa shu paytda yuz bergan voqeani bildiradi.
  before-with: $1 keyinroq boʻladigan ishni belgilaydi. Asosiy voqea undan oldin yuz beradi.
  after-with: $1 oldin tugaydigan ishni belgilaydi. Asosiy voqea undan keyin yuz beradi.
  purpose-with: $1 ish nima uchun qilinayotganini, yaʼni koʻzlangan maqsadni koʻrsatadi.
  purpose-for-other-with: $1 oʻz egasi bor maqsadni koʻrsatadi. Bir kishi boshqa bir ish amalga oshishi uchun harakat qiladi.
  reported-tense-shifts: Oldin aytilgan gap yetkazilganda feʼl oʻtgan zamon tomon bir pogʻona suriladi.
  reported-tense-stays: Oʻzlashtirma gapda soʻzlovchi aslida ishlatgan zamon saqlanadi.
  indirect-question-with: $1 boshqa gap ichiga kiritilgan savolni belgilaydi.
  indirect-question-order: Boshqa gap ichidagi savolda soʻz tartibi soʻroq gapdagidek emas, oddiy ergash gapdagidek boʻladi.
  ask-someone-with: $1 boshqa kishidan soʻralgan yoki unga buyurilgan ishni belgilaydi.
  duration-with: $1 ish qancha davom etishini koʻrsatadi.
  since-with: $1 ish boshlangan paytdan hozirgacha oʻtgan vaqtni bildiradi.
  past-habit-with: $1 oʻtmishda muntazam boʻlib turgan, hozir esa boʻlmasligi mumkin boʻlgan ishni bildiradi.
  start-stop-with: $1 harakatga qoʻshilib, uning boshlanishi, davom etishi yoki toʻxtashini bildiradi.
  become-with: $1 yangi holatga oʻtishni bildiradi.
  passive-with: $1 ishlatilganda gap shaxs yoki narsaga nima qilingani haqida boʻladi. Bajaruvchi aytilmasligi mumkin.
  agent-with: Gap harakat qaratilgan shaxs yoki narsa haqida boʻlganda $1 ishni kim bajarganini koʻrsatadi.
  people-in-general-with: $1 hech kimni atamay, umuman odamlar nima qilishini bildiradi.
  possibility-with: $1 fikrni aniq emas, ehtimol sifatida koʻrsatadi.
  deduction-with: $1 soʻzlovchi dalillarga qarab chiqargan xulosani bildiradi.
  seeming-with: $1 fakt deb daʼvo qilmasdan, taassurotni bildiradi.
  too-much-with: $1 biror narsa meʼyordan ortiq ekanini bildiradi.
  enough-with: $1 biror narsa kerakli miqdorga yetishini bildiradi.
  although-with: $1 bir faktni tan oladi, asosiy fikr esa shunga qaramay oʻz kuchida qoladi.
  unreal-condition-with: $1 haqiqatda yoʻq, faqat faraz qilingan shartni bildiradi.
  unreal-result-with: $1 vaziyat boshqacha boʻlganida nima yuz berishini koʻrsatadi.
  past-form-for-unreal: Bu yerda oʻtgan zamon shakli oʻtmishni emas, haqiqatdan uzoqlikni bildiradi.
  wish-with: $1 ahvol boshqacha boʻlishini istashni bildiradi.
  unreal-past-with: $1 yuz bermagan va endi oʻzgartirib boʻlmaydigan oʻtmishni faraz qiladi.
  should-have-with: $1 oʻtmishda nima qilish toʻgʻri boʻlishini aytadi va aslida unday boʻlmaganiga ishora qiladi.
  have-done-with: $1 ega ishni oʻzi qilmay, boshqa birovga qildirishini koʻrsatadi.
  causative-with: $1 bir shaxs yoki narsa boshqasining harakat qilishiga sabab boʻlishini koʻrsatadi.
  permission-with: $1 kimgadir biror ishni qilishga ruxsat berilganini bildiradi.
  degree-result-with: $1 biror narsaning yuqori darajasini undan kelib chiqadigan natijaga bogʻlaydi.
  the-more-with: $1 bir oʻzgarishni, $2 esa u bilan baravar kechadigan ikkinchi oʻzgarishni belgilaydi.
  in-step-with: $1 bir narsa boshqasi bilan baravar oʻzgarib borishini koʻrsatadi.
  earlier-past-with: $1 bu ish oʻtmishdagi boshqa bir paytdan ham oldin boʻlganini koʻrsatadi.
  as-soon-as-with: $1 bir voqea darhol boshqasining ketidan yuz berishini koʻrsatadi.
  until-with: $1 ish qaysi paytgacha davom etishini koʻrsatadi.
  empty-negative: $1 bilan kelgan feʼl inkor shaklini oladi, lekin bu qurilmaning bir qismi, xolos, hech narsani inkor qilmaydi.
  not-only-with: $1 gap birinchi fikr bilan tugamasligini bildiradi, $2 esa yana bittasini qoʻshadi.
  either-or-with: $1 faqat bittasi amalga oshadigan variantlarni sanaydi.
  neither-nor-with: $1 yordamida sanalgan imkoniyatlarning har biri navbat bilan rad etiladi.
  whose-with: $1 shaxs yoki narsani unga qarashli narsa orqali tavsiflaydi.
  where-clause-with: $1 joyni u yerda boʻladigan ish orqali tavsiflaydi.
  extra-information: Bu qism yoʻl-yoʻlakay maʼlumot qoʻshadi. Kim yoki nima nazarda tutilgani usiz ham tushunarli.
  instead-with: $1 boshqa narsa foydasiga nimadan voz kechilganini koʻrsatadi.
  without-doing-with: $1 asosiy ish bajarilayotganda sodir boʻlmaydigan harakatni belgilaydi.
  preference-with: $1 ikki variantni solishtirib, qaysi biri afzal ekanini koʻrsatadi.
  hearsay-with: $1 aytilayotgan yoki taxmin qilinayotgan gapni toʻgʻriligiga kafil boʻlmay yetkazadi.
  demand-takes-form: Tavsiya yoki talab qilingan ish hali fakt emas, shuning uchun uning feʼli oladigan shakl — $1.
  whereas-with: $1 ikki faktni yonma-yon qoʻyib, ularning farqini koʻrsatadi.
  despite-with: $1 natijani oʻzgartira olmaydigan toʻsiqni bildiradi.
  even-if-with: $1 biror holatni faraz qilib, natija baribir oʻzgarmasligini bildiradi.
  single-out-with: $1 gapning bir qismini ajratib koʻrsatadi — boshqasi emas, aynan shu.
  lead-up-with: $1 qatnashgan qism qiziqish uygʻotadi, asosiy fikr esa gapning davomida aytiladi.
  no-matter-with: $1 daraja yoki tanlovni ochiq qoldiradi. Natija har qanday holda ham bir xil.
  whether-or-not-with: $1 ikkala ehtimolni qamrab, hech biri natijani oʻzgartirmasligini bildiradi.
  mixed-condition: Shart boshqacha oʻtmishni faraz qiladi, natija esa hozir ahvol qanday boʻlishini aytadi.
  past-deduction-with: $1 hozir maʼlum boʻlgan narsaga qarab, oldin nima boʻlganini taxmin qiladi.
  accompanying-with: $1 asosiy ish bilan bir vaqtda kechadigan harakat yoki holatni bildiradi.
  shared-subject: Bu qisqa qismning oʻz egasi yoʻq. Uning egasi asosiy feʼlniki bilan bir xil.
  action-as-noun-with: $1 harakatni otlashtiradi, shunda u ega yoki toʻldiruvchi boʻla oladi.
  formal-link-with: $1 fikrning asosini yoki u qaysi masalaga oidligini rasmiy uslubda bildiradi.
  tendency-with: $1 biror ish har doim boʻlmasa-da, tez-tez yuz berishini bildiradi.
  partial-denial-with: $1 fikrning faqat bir qismini yoki bir talqinini inkor qiladi. Qolgani toʻgʻri boʻlishi mumkin.
  provided-with: $1 shart qoʻyadi. Kelishuv faqat shu shart bajarilsa, kuchda qoladi.
  in-case-with: $1 yuz berishi mumkin boʻlgan va oldindan tayyorlanishga arziydigan holatni bildiradi.
  otherwise-with: $1 hozirgina aytilgan ish qilinmasa, nima boʻlishini bildiradi.
  only-after-with: $1 ish undan oldin emas, aynan oʻsha paytda yuz berishini taʼkidlaydi.
  as-if-with: $1 vaziyatni faqat xayoldagi holatga oʻxshatadi.
  just-as-with: $1 oʻxshashlikni koʻrsatadi. Bir holatda toʻgʻri boʻlgan narsa ikkinchisida ham toʻgʻri.
  let-alone-with: $1 ikki holatni bogʻlaydi. Bittasining oʻzi gumon boʻlsa, ikkinchisi haqida gap ham boʻlishi mumkin emas.
  far-from-with: $1 tavsifni rad etib, uning aksi haqiqatga yaqinroq ekaniga ishora qiladi.
  not-so-much-with: $1 ikki tavsifni solishtirib, aniqrogʻini tanlaydi.
  double-negative: Bu yerda ikki inkor bir-birini yoʻqqa chiqarib, ehtiyotkor yoki taʼkidli tasdiq hosil qiladi.
  understatement-with: $1 fikrni bosiq ifodalaydi, ancha kuchliroq maʼnoni tinglovchining oʻzi anglab oladi.
  rhetorical-question: Bu savol javob talab qilmaydi. U javob ravshan ekaniga ishora qilib, fikrni taʼkidlaydi.
  parallel-halves: Ikkala qism bir xil tuzilgan, shuning uchun farq qiladigan soʻzlar ajralib turadi.
  formal-duty-with: Rasmiy matnlarda $1 kishining majburiyatini belgilaydi.
  formal-right-with: Rasmiy matnlarda $1 kishi nimaga haqli ekanini bildiradi.
  remote-condition-with: $1 ehtimoli kam, ammo yuz berishi mumkin boʻlgan holatni rasmiy uslubda bildiradi.
  extent-with: $1 fikrning toʻgʻri yoki notoʻgʻriligini emas, qay darajada toʻgʻriligini bildiradi.
  deny-inference-with: $1 faktni inkor qilmaydi, lekin undan chiqarilishi mumkin boʻlgan xulosani rad etadi.
  soften-with: $1 gapni yumshatib, suhbatdoshning fikriga ham oʻrin qoldiradi.
  tactful-refusal-with: $1 rad javobini istamaslik emas, afsus yoki sharoit taqozosi sifatida koʻrsatadi.
  literary-form: $1 rasmiy yoki kitobiy uslubga xos. Kundalik nutqda soddaroq shakl ishlatiladi.
  foreshadow-with: $1 oʻtmishdagi bir paytdan turib, hali oldinda boʻlgan voqeaga ishora qiladi.
  nested-clauses: Bir gap boshqasining ichida keladi. Har biri oʻz tartibini saqlaydi va kattaroq gapning yaxlit boʻlagi boʻladi.
  were-it-not-with: $1 bir narsani yoʻq deb faraz qilib, hammasini aynan oʻsha hal qilganini koʻrsatadi.
  on-the-verge-with: $1 biror ish yuz berishidan sal oldingi lahzani bildiradi.
  nearly-with: $1 biror ish yuz berishiga oz qolganini, ammo yuz bermaganini bildiradi.
  repeat-left-out: Takrorlanadigan soʻzlar tushirib qoldiriladi. Tinglovchi ularni gapning boshqa qismidan anglab oladi.
  stand-in-word: $1 oldin aytilgan soʻzlar oʻrnida keladi, shuning uchun ularni takrorlash shart emas.
  former-latter-with: $1 aytilgan ikki narsaning birinchisiga, $2 esa ikkinchisiga ishora qiladi.
  respectively-with: $1 ikki roʻyxatni tartib bilan juftlaydi — birinchisini birinchisi, ikkinchisini ikkinchisi bilan.
  concede-return-with: $1 bir fikrni tan oladi, $2 esa soʻzlovchi aslida aytmoqchi boʻlgan gapga qaytaradi.
  all-the-more-with: $1 muayyan sabab biror narsani yanada kuchaytirishini bildiradi.
