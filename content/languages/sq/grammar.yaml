labels:
  DEFINITE: e shquar
  INDEFINITE: e pashquar
  SINGULAR: njëjës
  PLURAL: shumës
  DUAL: dyjës
  MASCULINE: mashkullore
  FEMININE: femërore
  NEUTER: asnjanëse
  COMMON_GENDER: gjini e përbashkët
  ANIMATE: frymor
  INANIMATE: jofrymor
  NOUN_CLASS: klasë emërore
  CLASSIFIER: fjalë numërimi
  FIRST_PERSON: veta e parë
  SECOND_PERSON: veta e dytë
  THIRD_PERSON: veta e tretë
  INCLUSIVE: me bashkëbiseduesin
  EXCLUSIVE: pa bashkëbiseduesin
  SUBJECT: kryefjalë
  OBJECT: kundrinor
  TOPIC: temë
  FOCUS: fokus
  EMPHASIS: theksim
  CONTRAST: kundërvënie
  NOMINATIVE: emërore
  ACCUSATIVE: kallëzore
  GENITIVE: gjinore
  DATIVE: dhanore
  INSTRUMENTAL: instrumentale
  LOCATIVE: vendore
  PREPOSITIONAL: parafjalore
  ABLATIVE: rrjedhore
  VOCATIVE: thirrore
  PARTITIVE: partitive
  ERGATIVE: forma e vepruesit
  OBLIQUE: rasë e zhdrejtë
  COMITATIVE: bashkë me
  ABESSIVE: pa
  INESSIVE: brenda
  ELATIVE: nga brenda
  ILLATIVE: për brenda
  ADESSIVE: mbi, te
  ALLATIVE: drejt, për te
  SUPERESSIVE: mbi
  SUBLATIVE: drejt sipërfaqes
  DELATIVE: nga sipër, rreth
  ESSIVE: si
  TRANSLATIVE: shndërrim në
  TERMINATIVE: deri te
  POSSESSIVE: pronore
  CONSTRUCT: emër i lidhur
  EZAFE: zanore lidhëse
  PRESENT: e tashme
  PAST: e shkuar
  FUTURE: e ardhme
  PERFECT: e kryer
  PAST_PERFECT: më se e kryer
  IMPERFECT: e pakryer
  AORIST: e kryer e thjeshtë
  PROGRESSIVE: në vazhdim
  HABITUAL: veprim i zakonshëm
  PERFECTIVE: veprim i përfunduar
  IMPERFECTIVE: vazhdim ose përsëritje
  EXPERIENTIAL: përvojë e kaluar
  RESULTATIVE: rezultat
  DURATIVE: gjendje që zgjat
  CHANGE_OF_STATE: gjendje e re
  DIRECTIONAL: drejtim
  INDICATIVE: dëftore
  SUBJUNCTIVE: lidhore
  CONDITIONAL: kushtore
  IMPERATIVE: urdhërore
  JUSSIVE: jusive
  OPTATIVE: dëshirore
  VOLITIONAL: synim
  NECESSITATIVE: domosdoshmëri
  POTENTIAL: aftësi
  EVIDENTIAL: dëgjuar ose nënkuptuar
  PRESUMPTIVE: hamendje
  INFINITIVE: paskajore
  SUPINE: supin
  STEM: tema e fjalës
  PARTICIPLE: pjesore
  GERUND: përcjellore
  CONVERB: formë foljore lidhëse
  VERBAL_NOUN: emër veprimi
  ATTRIBUTIVE: formë përcaktuese
  ADVERBIAL: formë ndajfoljore
  PASSIVE: pësore
  CAUSATIVE: shtyrje ose lejim
  REFLEXIVE: vetvetore
  RECIPROCAL: njëri-tjetrin
  APPLICATIVE: veprim për dikë
  ACTOR_VOICE: vepruesi në fokus
  OBJECT_VOICE: kundrinori në fokus
  LOCATIVE_VOICE: caku në fokus
  COMPARATIVE: krahasore
  SUPERLATIVE: sipërore
  FAMILIAR: miqësore
  POLITE: mirësjellje
  HONORIFIC: nderim
  HUMBLE: përulësi
  SOFTENER: fjalë zbutëse
  QUESTION: pyetje
  RELATIVE: që, i cili
  LINKER: fjalë lidhëse
  QUOTATIVE: fjalë citimi
  NOMINALIZER: formon emër
  NEGATIVE: mohore
  AUXILIARY: folje ndihmëse
  COPULA: këpujë
  PLACEHOLDER: fjalë mbushëse
  IMPERSONAL: pavetore
  PARTICLE: pjesëz
  PART: pjesa tjetër

notes:
  subject-first: Kryefjala zakonisht e hap fjalinë, kështu dëgjuesi e di menjëherë për kë a për çfarë flitet.
  subject-before-verb: "Kryefjala vjen para foljes: në fillim kush a çfarë, pastaj ç'bën."
  subject-after-verb-second: Kur fjalia nis me diçka tjetër, folja e ruan vendin e dytë dhe kryefjala kalon pas saj.
  subject-after-verb: Në fillim thuhet folja, pastaj kryefjala tregon për kë a për çfarë flitet.
  subject-after-verb-in-question: Në pyetje, kryefjala kalon pas foljes, ose pas foljes ndihmëse kur ka një të tillë.
  subject-before-complement: Në fillim përmendet personi a sendi, pastaj thuhet çfarë është ose si është.
  subject-after-complement: Në fillim vjen përshkrimi, pastaj personi a sendi që përshkruhet.
  new-subject-last: Kryefjala që sjell diçka të re për dëgjuesin lihet për në fund.
  existing-thing-after-verb: Për të thënë se diçka ndodhet diku, në fillim vjen folja, pastaj përmendet sendi.
  placeholder-subject: $1 zë vendin e kryefjalës pranë foljes, por vetë nuk emërton asgjë.
  verb-after-subject: "Folja vjen pas kryefjalës: thuhet kush a çfarë, pastaj ç'bën ose ç'është."
  verb-second: Në fjalinë kryesore folja zë vendin e dytë, cilado gjymtyrë të vijë e para.
  verb-last: Folja e mbyll fjalinë. Kush, çfarë, ku dhe kur vijnë të gjitha para saj.
  verb-last-after: Pas $1, folja shkon në fund të fjalisë së vet.
  verb-last-in-subclause: Në fjalinë e varur, folja shkon në fund.
  verb-first: "Folja zakonisht e hap fjalinë: në fillim çfarë ndodh, pastaj kush merr pjesë."
  verb-first-no-subject: Këtu kryefjala nuk shprehet, prandaj fjalia mund të nisë drejt e me foljen.
  verb-first-after-clause: Fjalia e varur zë vendin e parë, prandaj folja kryesore vjen menjëherë pas saj.
  verb-first-in-question: Folja në krye tregon një pyetje që merr përgjigjen po ose jo.
  verb-first-in-command: Udhëzimi nis me foljen, kështu dëgjuesi e merr vesh menjëherë ç'duhet të bëjë.
  verb-after-question-word: Në fillim vjen fjala pyetëse dhe menjëherë pas saj folja.
  verb-after-opener: Gjymtyra e parë jep pikënisjen, pastaj folja tregon çfarë ndodh.
  verb-after-linker: Fjala lidhëse e hap fjalinë dhe folja vjen më pas, si në një fjali të zakonshme dëftore.
  verb-before-object: Në fillim vjen folja, pastaj fjalët që ia plotësojnë kuptimin.
  verb-after-object: Në fillim vijnë fjalët që plotësojnë kuptimin e foljes, pastaj vetë folja.
  verb-before-clause: Folja vjen e para dhe i hap rrugë fjalisë që e plotëson mendimin.
  verb-before-new-subject: Kur fjalia paraqet dikë a diçka të re, folja vjen më parë dhe i hap rrugën.
  verb-before-subject-after: Kur fjalia nis me $1, folja del para kryefjalës.
  verb-first-in-condition: Folja në krye tregon se kjo fjali shpreh kusht, pa pasur nevojë për lidhëz.
  verb-after-experiencer: Në fillim vjen personi që ndien, ka ose i duhet diçka, pastaj folja.
  second-verb-last: Vetëm pjesa e parë e foljes qëndron nga fillimi. Pjesa tjetër shkon në fund të fjalisë.
  second-verb-follows: Folja e parë prin, ndërsa pjesa që ia plotëson kuptimin vjen pas saj.
  helper-before-verb: Folja ndihmëse vjen para foljes që tregon veprimin.
  helper-after-verb: Në fillim thuhet veprimi. Folja ndihmëse vjen pas dhe shton kohën, aftësinë, nevojën ose qëndrimin.
  main-verb-before-helper: Folja që tregon veprimin vjen para foljes ndihmëse.
  verbs-together: Pjesët e foljes qëndrojnë krah për krah dhe veprojnë si një e tërë.
  verbs-in-time-order: "Foljet njëra pas tjetrës ndjekin radhën e ngjarjeve: ajo që ndodh e para thuhet e para."
  result-after-verb: Në fillim vjen veprimi, pastaj fjala që tregon rezultatin ose drejtimin e tij.
  object-after-verb: "Kundrinori vjen pas foljes: në fillim veprimi, pastaj mbi kë a mbi çfarë bie."
  object-before-verb: "Kundrinori vjen para foljes: në fillim kush a çfarë preket, pastaj veprimi."
  object-between-verbs: Dy pjesët e foljes formojnë një kornizë dhe kundrinori hyn brenda saj.
  object-after-subject: Ai që vepron zakonisht përmendet para personit a sendit mbi të cilin bie veprimi.
  object-after-receiver: Në fillim thuhet kush merr, pastaj çfarë merr.
  object-before-receiver: Në fillim përmendet ajo që jepet, pastaj kujt i shkon.
  object-before-verb-with: $1 e nxjerr kundrinorin para foljes, e cila më pas tregon ç'bëhet me të.
  receiver-before-object: Marrësi përmendet para asaj që i jepet, i tregohet ose i thuhet.
  receiver-after-object: Në fillim përmendet sendi, pastaj personi të cilit i shkon.
  receiver-after-verb: Personi të cilit i drejtohet veprimi vjen pas foljes.
  receiver-before-verb: Personi të cilit i drejtohet veprimi përmendet para foljes.
  pronoun-before-verb: Përemri i shkurtër e i patheksuar vendoset para foljes, edhe aty ku emri do të vinte pas saj.
  pronoun-attached-after-verb: Me këtë formë foljore, përemri i shkurtër vjen pas foljes dhe mbështetet tek ajo.
  pronoun-early: Përemri i shkurtër tregon diçka të njohur, prandaj vjen herët, para hollësive të reja.
  clitic-second: Fjalët e shkurtra e të patheksuara nuk mund ta hapin fjalinë. Ato vijnë menjëherë pas fjalës a gjymtyrës së parë.
  clitic-cluster: Fjalët e shkurtra e të patheksuara mbështeten te fjala para tyre dhe ndjekin një radhë të ngulitur.
  complement-after-verb: Çfarë është ose çfarë bëhet dikush a diçka thuhet pas foljes.
  complement-before-verb: Çfarë është ose çfarë bëhet dikush a diçka thuhet para foljes.
  complement-after-subject: Përshkrimi vjen pas personit a sendit që përshkruhet.
  complement-first: Përshkrimi e hap fjalinë, sepse është gjëja kryesore që do të thotë folësi.
  complement-after-object: Në fillim përmendet kundrinori, pastaj çfarë është, çfarë bëhet ose si quhet.
  topic-first: Fjalia në fillim përmend për çfarë bëhet fjalë, pastaj thotë diçka për të.
  topic-before-comment: Tema vjen para asaj që thuhet për të, edhe kur fjalë të tjera japin më parë rrethanat.
  subject-after-topic: Tema cakton kuadrin, pastaj kryefjala tregon kush a çfarë ka rëndësi brenda tij.
  focus-before-verb: Në vendin menjëherë para foljes qëndron informacioni i ri ose më i rëndësishmi.
  verb-after-focus: Folja vjen menjëherë pas fjalëve që mbajnë theksin kryesor.
  focus-last: Ajo që dihet vjen herët, ndërsa pjesa e re ose e rëndësishme lihet për në fund.
  emphasis-first: Kur një gjymtyrë del në krye, merr peshë ose i kundërvihet diçkaje tjetër.
  experiencer-first: Personi që ndien, ka ose i duhet diçka vjen i pari, ndonëse nuk është kryefjalë.
  experiencer-before-verb: Personi në fjalë përmendet para fjalës që tregon çfarë ndien, çfarë ka ose çfarë i duhet.
  experiencer-after-verb: Në fillim vjen ndjenja, nevoja ose gjendja, pastaj personi që e përjeton.
  thing-after-experiencer: Në fillim përmendet personi, pastaj ajo që ka, që i pëlqen ose që i duhet.
  doer-after-verb: Ai që e kryen veprimin vjen pas foljes, edhe kur fjalia flet për diçka tjetër.
  doer-before-verb: Ai që e kryen veprimin vjen para foljes, edhe pa qenë kryefjala e saj.
  time-first: Koha mund ta hapë fjalinë, duke dhënë sfondin për gjithçka që vjen më pas.
  time-before-verb: Në fillim caktohet koha, pastaj thuhet çfarë ndodh ose si është gjendja.
  time-after-verb: Koha vjen pas foljes, përveç kur nxirret përpara për të dhënë sfondin.
  time-after-subject: Koha vjen herët, menjëherë pas personit a sendit për të cilin flet fjalia.
  time-before-place: Kur jepen të dyja, koha zakonisht vjen para vendit.
  frequency-before-verb: Fjalët e shkurtra që tregojnë sa shpesh ndodh diçka, ose nëse ka ndodhur tashmë, vijnë para foljes kryesore.
  frequency-after-verb: Fjalët e shkurtra që tregojnë sa shpesh ndodh diçka, ose nëse ka ndodhur tashmë, vijnë pas foljes së zgjedhuar.
  duration-after-verb: Sa zgjat ose sa herë ndodh diçka thuhet pas foljes.
  place-first: Vendi mund ta hapë fjalinë, duke dhënë sfondin për atë që gjendet ose ndodh aty.
  place-after-verb: Në fillim vjen folja, pastaj vendi tregon ku, për ku ose nga ku.
  place-before-verb: Ku, për ku ose nga ku thuhet para foljes.
  place-before-time: "Vendi zakonisht vjen para kohës: në fillim ku, pastaj kur."
  place-after-subject: Në fillim përmendet personi a sendi, pastaj thuhet ku.
  destination-after-verb: Vendi ku përfundon dikush a diçka vjen pas foljes, si rrjedhojë e veprimit.
  manner-after-verb: Në fillim thuhet veprimi, pastaj shtohet si, pse, sa ose me kë.
  manner-before-verb: Si, pse, sa ose me kë thuhet para foljes.
  manner-after-object: Folja dhe kundrinori rrinë bashkë, ndërsa rrethanat vijnë pas tyre.
  manner-after-subject: Kur folja nuk shprehet, fjalët që tregojnë mënyrën vijnë menjëherë pas kryefjalës.
  manner-first: Një shkak ose një rrethanë mund ta hapë fjalinë, si sfond për atë që vjen më pas.
  detail-before-description: Fjalët që e masin ose e saktësojnë një përshkrim vijnë para tij.
  detail-after-description: Në fillim jepet përshkrimi, pastaj fjalët që e masin ose e saktësojnë.
  detail-between-verbs: Hollësitë e veprimit hyjnë brenda kornizës që formojnë dy pjesët e foljes.
  coverb-before-verb: Gjymtyra me $1 përgatit terrenin, prandaj vjen para veprimit ose përshkrimit kryesor.
  standard-before-adjective: Në fillim thuhet me çfarë bëhet krahasimi, pastaj cilësia që krahasohet.
  standard-after-adjective: Në fillim thuhet cilësia, pastaj me çfarë bëhet krahasimi.
  comparison-first: Kur dy gjëra ndryshojnë bashkë, secila gjysmë nis me fjalët që tregojnë më shumë ose më pak.
  long-phrase-last: Një gjymtyrë e gjatë ose një shtesë mund të lihet për në fund, që bërthama e fjalisë të mos ndahet.
  question-word-first: Fjala pyetëse e hap fjalinë, kështu dëgjuesi e di menjëherë për çfarë pyetet.
  question-word-in-place: Fjala pyetëse nuk del në krye. Ajo qëndron aty ku do të qëndronte përgjigjja.
  question-word-before-verb: Fjala pyetëse qëndron menjëherë para foljes, aty ku bie theksi kryesor.
  question-particle-first: $1 e hap fjalinë dhe e kthen në pyetje.
  question-particle-last: $1 në fund tregon pyetje. Fjalët e tjera ruajnë rendin e zakonshëm.
  question-particle-after-focus: $1 formon pyetje dhe vjen menjëherë pas fjalës për të cilën pyetet.
  negation-before-verb: Fjala mohuese vjen para foljes që mohon.
  negation-after-verb: Fjala mohuese vjen pas foljes së zgjedhuar.
  negation-before-verb-in-subclause: Në fjalinë e varur, fjala mohuese del para foljes.
  negation-before-denied: Fjala mohuese qëndron menjëherë para pjesës që mohon.
  negation-after-denied: Në fillim përmendet sendi a cilësia, pastaj vjen fjala që e mohon.
  negation-first: Fjala mohuese e hap fjalinë dhe mohon atë që vjen më pas.
  negation-last: Fjala mohuese vjen në fund dhe mohon atë që u tha më parë.
  verb-after-negation: Fjala mohuese prin dhe pas saj vjen folja që mohohet.
  adverb-before-verb: Një fjalë e shkurtër që e kufizon ose e ngjyros thënien vjen para veprimit a përshkrimit.
  adverb-after-verb: Një fjalë e shkurtër që e kufizon ose e ngjyros thënien vjen pas foljes së zgjedhuar.
  comment-first: Fjala që shpreh qëndrimin e folësit ndaj gjithë thënies mund të qëndrojë në krye të saj.
  particle-first: $1 e hap fjalinë dhe paralajmëron ç'lloj mesazhi po vjen.
  particle-second: $1 nuk mund ta hapë fjalinë. Vjen pas fjalës a gjymtyrës së parë.
  particle-last: $1 vjen në fund dhe i jep ngjyrim gjithçkaje që u tha më parë.
  particle-before-focus: $1 qëndron menjëherë para fjalëve që veçon. Po të lëvizet, ndryshon kuptimi.
  particle-after-focus: $1 qëndron menjëherë pas fjalëve që veçon. Po të lëvizet, ndryshon kuptimi.
  marker-before-verb: $1 vendoset para foljes për të treguar kur ndodh veprimi ose deri ku ka arritur.
  marker-after-verb: $1 vjen pas foljes për të treguar nëse veprimi ka mbaruar, vazhdon apo pritet të ndodhë.
  response-first: Përshëndetja, reagimi ose përgjigjja e shkurtër vjen në krye, jashtë fjalisë që pason.
  address-first: Emri i dëgjuesit në krye i tërheq atij vëmendjen. Emri qëndron jashtë vetë fjalisë.
  address-last: Emri i dëgjuesit mund të shtohet në fund, pasi mesazhi është i plotë.
  courtesy-before-verb: Fjala e mirësjelljes vjen para foljes dhe e zbut kërkesën që në fillim.
  courtesy-last: Një fjalë mirësjelljeje në fund e bën të sjellshme gjithë fjalinë.
  tag-last: Një pyetje e shkurtër në fund e fton dëgjuesin të bjerë dakord.
  aside-after-phrase: Pjesa e ndërkallur vjen pas fjalëve që komenton. Fjalia do të ishte e plotë edhe pa të.
  fragment-alone: Një përgjigje e shkurtër ose një thirrje nuk kërkon fjali të plotë. Pjesa tjetër kuptohet nga situata.
  linker-first: Fjala lidhëse e hap fjalinë e vet dhe tregon si lidhet ajo me pjesën tjetër.
  linker-last: Fjala lidhëse e mbyll fjalinë e vet dhe e lidh të tërën me pjesën tjetër.
  linker-between-clauses: Kjo fjalë lidh dy fjali të barabarta dhe qëndron mes tyre. Secila ruan rendin e vet.
  linker-opens-sentence: Fjala lidhëse në krye e lidh këtë thënie me atë që u tha më parë.
  linker-after-subject: Kjo fjalë lidhëse qëndron brenda fjalisë, pas personit a sendit për të cilin flitet.
  linker-after-verb: Kjo fjalë lidhëse vjen pas foljes, në vend që ta hapë fjalinë.
  linker-before-verb: Kjo fjalë lidhëse vjen para veprimit a përshkrimit që sjell.
  linker-takes-first-place: $1 zë vendin e parë në fjali, prandaj folja vjen menjëherë më pas.
  correlative-opens-main: $1 rimerr fjalinë e mëparshme dhe sjell atë që rrjedh prej saj.
  relative-word-first: Fjala që i referohet emrit e hap fjalinë përcaktore, cilido qoftë funksioni i saj aty.
  opener-first: $1 e hap fjalinë e vet, pavarësisht nga funksioni që ka aty, dhe merr me vete fjalët që i përkasin.
  relative-after-noun: Në fillim përmendet personi a sendi. Fjalia që e përshkruan vjen më pas.
  relative-before-noun: Në fillim vjen e gjithë fjalia përcaktore, pastaj emri që ajo përshkruan.
  clause-before-main: Fjalia që jep sfondin vjen e para dhe të çon te mendimi kryesor.
  clause-after-main: Mendimi kryesor vjen i pari, pastaj kjo fjali e shpjegon ose e plotëson.
  content-before-verb: Në fillim vjen ajo që thuhet, mendohet ose dëshirohet, pastaj folja që e përcjell.
  content-after-verb: Ajo që thuhet, mendohet ose dëshirohet vjen pas foljes që e paraqet.
  quotative-after-quote: $1 i mbyll fjalët a mendimet që përcillen, si një thonjëz e shqiptuar.
  converb-before-main: Kjo folje e mbyll fjalinë e vet me një formë lidhëse, që tregon se veprimi kryesor vjen më pas.
  infinitive-last: Paskajorja e mbyll grupin e vet, pas të gjitha fjalëve që i përkasin.
  infinitive-first: Kjo formë foljore nuk kërkon kryefjalë të vetën. Ajo e hap grupin dhe hollësitë vijnë më pas.
  reporting-verb-after-quote: Pas fjalëve të cituara, folja e të thënit vjen para folësit.
  subject-after-particle: Menjëherë pas $1 nuk mund të vijë folje. Më parë vjen kryefjala, si emër ose si përemër i ngjitur.
  verb-after-clitics: Fjalët e shkurtra e të patheksuara zënë më parë vendin e tyre të ngulitur, pastaj vjen folja.
  adjective-before-noun: Fjala përshkruese vendoset para emrit.
  adjective-after-noun: Në fillim vjen emri, pastaj fjala që e përshkruan.
  word-before-noun: $1 vendoset para emrit të cilit i përket.
  word-after-noun: $1 vjen pas emrit të cilit i përket.
  word-before-word: Kur përdoren bashkë, $1 vjen para $2.
  owner-before-thing: Në fillim përmendet zotëruesi, pastaj ajo që i përket.
  owner-after-thing: Në fillim përmendet sendi, pastaj i kujt është.
  definite-known: $1 tregon se dëgjuesi e kupton për cilin person a send bëhet fjalë.
  indefinite-new: $1 paraqet dikë a diçka që dëgjuesi nuk e njeh ende.
  definite-ending: Një mbaresë, e jo një fjalë më vete, tregon se bëhet fjalë për diçka të caktuar e të njohur.
  definite-for-general: Emri që tregon një lloj të tërë, ose një nocion në përgjithësi, merr trajtën e shquar.
  definite-repeated: Kur emri është i shquar, edhe fjala që e përshkruan merr shenjën e shquarsisë.
  no-article: Emri nuk merr nyjë kur tregon një rol, lëndë ose lloj, e jo një send të caktuar.
  partitive-amount: $1 tregon një sasi të papërcaktuar të diçkaje, jo të tërën.
  article-agrees: Nyja ndryshon formë për t'u përshtatur me emrin.
  adjective-agrees: Fjala përshkruese ndryshon formë për t'u përshtatur me personin a sendin që përshkruan.
  adjective-ending-after: Mbaresa e fjalës përshkruese varet nga ajo që ka përpara, këtu $1.
  adjective-is-verb: Fjala përshkruese mund të shërbejë vetë si folje, prandaj nuk i duhet folja jam.
  word-agrees-with: $1 e merr formën nga $2 dhe ndryshon sa herë që ndryshon ajo fjalë.
  noun-gender: Gjinia e emrit $1 është $2 dhe fjalët që e shoqërojnë duhet të përshtaten.
  noun-class-agrees: Emri $1 i përket një klase dhe fjalët që lidhen me të marrin shenjën e asaj klase.
  things-plural-as-singular: Kur shumësi tregon sende e jo njerëz, fjalët që përshtaten me të mbeten në njëjës.
  plural-form: Bëhet fjalë për më shumë se një, prandaj fjala vihet në shumës.
  plural-with: $1 tregon se bëhet fjalë për më shumë se një.
  word-never-changes: Në këtë përdorim, $1 ka një formë të vetme dhe nuk përshtatet me fjalët e tjera.
  doubling: Përsëritja e një fjale mund të tregojë larmi a përsëritje, ose t'ia forcojë a t'ia zbutë kuptimin.
  singular-after-number: Numri ose fjala e sasisë e tregon vetë sa janë, prandaj emri mbetet në njëjës.
  number-takes-form: Me $1, ajo që numërohet ose matet merr formën që quhet $2.
  dual-for-two: Për pikërisht dy njerëz a sende ka një formë të veçantë, të ndryshme nga shumësi.
  classifier-needed: Për të numëruar ose për të treguar diçka, shtohet një fjalë numërimi si $1.
  classifier-for-noun: "Çdo lloj sendi ka fjalën e vet të numërimit: $1 shkon me $2."
  preposition-takes-case: Pas $1, emri dhe fjalët që e shoqërojnë marrin formën që quhet $2.
  postposition-takes-case: $1 vjen pas emrit dhe ky emër merr formën që quhet $2.
  verb-takes-case: Personi a sendi që plotëson $1 merr formën që quhet $2. Mësoji të dyja bashkë.
  subject-case: Kryefjala merr formën që quhet $1, e cila ia tregon funksionin kudo që të qëndrojë.
  object-case: Personi a sendi mbi të cilin bie veprimi merr formën që quhet $1.
  receiver-case: Personi të cilit i jepet, i tregohet ose i thuhet diçka merr formën që quhet $1.
  owner-case: Ai të cilit i përket diçka merr formën që quhet $1.
  experiencer-case: Personi që ndien, ka ose i duhet diçka merr formën që quhet $1.
  complement-case: Me këtë folje, fjala që tregon çfarë është ose bëhet dikush merr formën që quhet $1.
  location-case: Për të thënë ku gjendet ose ku ndodh diçka, përdoret forma që quhet $1.
  destination-case: Për të thënë për ku shkon lëvizja, përdoret forma që quhet $1.
  source-case: Për të thënë ku nis ose nga vjen diçka, përdoret forma që quhet $1.
  means-case: Vegla, mjeti ose shoqëria me të cilën bëhet diçka merr formën që quhet $1.
  time-case: Kjo lloj shprehjeje kohore merr formën që quhet $1.
  negation-case: Në fjalinë mohore, ajo që mungon ose mohohet merr formën që quhet $1.
  address-form: Emri ose titulli merr një formë të veçantë kur e thërret dikë ose i drejtohesh.
  specific-object-marked: Kundrinori merr shenjë kur është i caktuar dhe mbetet pa shenjë kur mund të jetë cilido.
  animate-object: Kundrinori që tregon njeri a kafshë shënohet ndryshe nga ai që tregon send.
  whole-or-partial-object: Forma e kundrinorit tregon nëse veprimi e përfshin të tërin, apo është i pjesshëm a i pambaruar.
  ergative-doer: Me këtë lloj foljeje, kur veprimi ka përfunduar, vepruesi merr një shenjë të veçantë.
  topic-marker: $1 shënon atë për të cilën flet fjalia. Pjesa tjetër thotë diçka për të.
  subject-marker: "$1 shënon kryefjalën: atë që vepron, ekziston ose përshkruhet."
  object-marker: "$1 shënon kundrinorin: personin a sendin mbi të cilin bie veprimi."
  receiver-marker: $1 shënon personin të cilit i shkon diçka ose për të cilin bëhet diçka.
  place-marker: $1 tregon ku ndodhet dikush a diçka.
  action-place-marker: $1 tregon ku kryhet një veprim, jo thjesht ku ndodhet diçka.
  destination-marker: $1 tregon për ku shkon lëvizja.
  source-marker: $1 tregon ku nis ose nga vjen diçka.
  time-marker: $1 tregon kohën kur ndodh diçka.
  means-marker: $1 tregon veglën, mjetin ose mënyrën që përdoret.
  position-noun: $1 emërton një pozicion dhe bashkohet me një emër për të thënë saktësisht ku ndodhet diçka.
  modifier-linker: $1 e lidh përshkrimin me fjalën që përshkruhet.
  possession-with: $1 e lidh zotëruesin me atë që i përket.
  possessive-ending: Një mbaresë te sendi i zotëruar tregon i kujt është.
  possessive-agrees: Fjala që tregon përkatësinë përshtatet me sendin e zotëruar.
  own-possessive: Kur zotëruesi është kryefjala e së njëjtës fjali, përdoret $1.
  ezafe-link: Një zanore lidhëse e bashkon emrin me përshkrimin a zotëruesin që vjen pas tij.
  construct-state: Dy emra formojnë një varg, me sendin para zotëruesit. Vetëm i fundit mund të marrë nyjë.
  pronoun-in-word: Këtu përemri është shkrirë në një fjalë tjetër, në vend që të qëndrojë më vete.
  pronoun-repeats-noun: $1 tregon dikë a diçka që përmendet edhe diku tjetër në fjali. Ky ndërtim i përdor të dyja.
  reflexive-verb: Në këtë kuptim folja shoqërohet me $1, që i referohet kryefjalës.
  inclusive-we: "Të dyja tregojnë grupin e folësit: $1 e përfshin dëgjuesin, ndërsa $2 e lë jashtë."
  verb-agrees: Folja ndryshon formë për t'u përshtatur me kryefjalën.
  verb-agrees-gender: Kjo formë foljore tregon edhe gjininë e kryefjalës.
  verb-agrees-with-object: Në këtë ndërtim folja përshtatet me atë që e pëson veprimin, jo me vepruesin.
  verb-form-after: Pas $1, folja merr formën që quhet $2.
  verb-form-before: Para $1, folja merr formën që quhet $2.
  plain-verb-with: Folja që shkon me $1 mbetet në formën bazë, pa asnjë shtesë.
  one-verb-changes: Vetëm njëra folje e grupit tregon vetën dhe kohën. Tjetra nuk ndryshon.
  verb-linker: $1 e lidh foljen me fjalën nga e cila varet.
  auxiliary-forms-tense: Folja ndihmëse $1 bashkohet me foljen kryesore për të krijuar formën që quhet $2.
  auxiliary-choice: "Çdo folje ka ndihmësen e vet për të shkuarën: $1 merr $2."
  helper-carries-tense: Pyetjet dhe mohimet kërkojnë foljen ndihmëse $1, e cila e tregon kohën në vend të foljes kryesore.
  negative-verb: "$1 është folje mohuese: kryen punën e foljes dhe njëkohësisht mohon."
  negative-in-verb: Mohimi është brenda foljes, prandaj nuk duhet fjalë më vete.
  negative-concord: $1 nuk mjafton për të mohuar. Edhe folja duhet të jetë në formë mohore.
  single-negative: $1 e bën vetë fjalinë mohore, prandaj nuk shtohet mohim i dytë.
  split-verb: $1 është një folje me dy pjesë, të cilat në fjali mund të qëndrojnë të ndara.
  light-verb: $1 bashkohet me një fjalë tjetër dhe formon një folje të vetme. Kuptimin e mban fjala tjetër.
  compound-verb-nuance: Pas një foljeje tjetër, $1 e humb kuptimin e vet dhe tregon përfundimin, drejtimin ose kush përfiton.
  perfective-for-whole: Kjo formë foljore e paraqet veprimin si një të tërë të përfunduar.
  imperfective-for-ongoing: Kjo formë foljore e paraqet veprimin në vazhdim ose të përsëritur, pa e parë fundin e tij.
  perfect-for-result: Kjo formë tregon diçka që ka ndodhur dhe ka ende rëndësi tani.
  present-for-habit: Kjo formë foljore tregon atë që ndodh rregullisht ose është e vërtetë në përgjithësi.
  present-for-future: E tashmja shërben për të ardhmen kur koha kuptohet nga pjesa tjetër e fjalisë.
  present-for-continuing: Diçka që ka nisur më parë dhe vazhdon ende shprehet me të tashmen.
  perfect-for-continuing: Diçka që ka nisur më parë dhe vazhdon ende shprehet me të kryerën, jo me të tashmen.
  tense-matches-time: Koha e foljes duhet të përputhet me kohën që cakton pjesa tjetër e fjalisë.
  new-situation: "$1 tregon se gjendja ka ndryshuar: tani gjërat nuk janë si më parë."
  lasting-state: $1 tregon një gjendje që vazhdon pas veprimit që e shkaktoi.
  subjunctive-for-unreal: Folja merr një formë të veçantë për atë që dëshirohet, vihet në dyshim ose përfytyrohet, e nuk jepet si fakt.
  hearsay-form: Kjo formë foljore tregon se folësi e ka dëgjuar ose e ka nxjerrë si përfundim, por nuk e ka parë vetë.
  linking-verb-form: Forma $1 e lidh këtë veprim me foljen pasuese, e cila e tregon kohën për të dyja.
  motion-verb-kind: Foljet e lëvizjes ndryshojnë sipas mënyrës së udhëtimit, ose nëse shkohet një a shumë herë. Këtu duhet $1.
  actor-voice: Kjo formë foljore vë në qendër të fjalisë atë që vepron.
  object-voice: Kjo formë foljore vë në qendër të fjalisë personin a sendin mbi të cilin bie veprimi.
  transitive-pair: $1 përdoret kur diçka ndodh vetvetiu, ndërsa $2 kur e shkakton dikush.
  be-for-identity: $1 shërben për të thënë kush ose çfarë është dikush a diçka.
  be-for-state: $1 tregon si ose ku është dikush a diçka, jo çfarë është.
  animate-or-thing: $1 përdoret për qeniet e gjalla, ndërsa $2 për sendet.
  vowel-harmony: Zanorja e mbaresës a e pjesëzës ndryshon sipas zanoreve që ka përpara.
  form-by-next-sound: Forma $1 zgjidhet sipas tingullit të parë të fjalës pasuese.
  form-by-previous-sound: Forma $1 zgjidhet sipas tingullit të fundit para saj.
  stem-changes: $1 ndryshon edhe brenda, jo vetëm në fund, prandaj mësoji format një nga një.
  contraction: Kur takohen $1 dhe $2, shkrihen në një fjalë të vetme.
  polite-you: Me $1 i drejtohesh dikujt me respekt, si një të panjohuri ose një më të madhi në moshë.
  polite-ending: $1 shpreh mirësjellje ndaj dëgjuesit pa e ndryshuar kuptimin.
  honorific-form: $1 shpreh respekt për personin për të cilin flitet. Mos e përdor për veten.
  humble-form: Me $1 flet me përulësi për palën tënde dhe kështu nderon tjetrin.
  kin-term-as-pronoun: Njerëzit thirren me një fjalë që i përshtatet moshës dhe marrëdhënies, këtu $1.
  subject-in-verb: Forma e foljes e tregon vetë për kë flitet, prandaj përemri kryefjalë shtohet vetëm për theksim.
  left-unsaid: Ajo që kuptohet nga situata lihet pa thënë.
  no-verb-be: Këtu nuk duhet folja jam. Mjafton që dy pjesët të vihen pranë njëra-tjetrës.
  time-from-context: Folja nuk ndryshon sipas kohës. Kohën e tregojnë fjalët kohore ose situata.
  impersonal-no-subject: Kjo fjali përshkruan një situatë ku nuk vepron askush, prandaj nuk ka kryefjalë.
  no-linker-needed: Fjalitë thjesht qëndrojnë pranë njëra-tjetrës. Lidhjen e tregojnë radha dhe kuptimi.
  verb-singular-before-subject: Folja që vjen para kryefjalës mbetet në njëjës, sado të jenë vepruesit. Ajo përshtatet vetëm në gjini.
  number-opposite-gender: Numrat nga tre deri në dhjetë marrin mbaresën femërore me emrat mashkullorë dhe e humbin me emrat femërorë.
  subjunctive-for-future: Pas $1, ngjarja që pritet të ndodhë shprehet me lidhoren, jo me të tashmen a të ardhmen e dëftores.
  form-of-word: "$1 ka një formë të veçantë për këtë përdorim: $2."
  person-ending-on: Këtu mbaresa që tregon vetën vendoset te $1.
  subject-as-owner: Në këtë lloj fjalie kryefjala shënohet si zotërues dhe folja merr mbaresën pronore përkatëse.
  neutral-degree-word: Fjala përshkruese e vetme nënkupton krahasim. $1 e bën pohim të thjeshtë dhe jo gjithmonë do të thotë shumë.
  sums-up-before-verb: $1 përmbledh të gjithë njerëzit, sendet a rastet e përmendura më parë dhe qëndron para foljes.
  result-reachable: Mes veprimit dhe rezultatit, $1 tregon nëse ky rezultat mund të arrihet.
  verb-partner-position: Parashtesa a fjala që formon një njësi me foljen zakonisht qëndron menjëherë para saj. Mohimi, një fjalë e theksuar ose urdhri e çojnë pas foljes.
  verb-marks-definite-object: "Folja ka dy grupe mbaresash: një për kundrinorin e shquar dhe një për çdo kundrinor tjetër ose kur ai mungon."
  word-needed: Ky ndërtim nuk është i plotë pa $1.
  word-not-needed: Fjalët e tjera mjaftojnë, prandaj $1 del tepër.
  fixed-pair: "$1 dhe $2 përdoren në çift: njëra kërkon tjetrën."
  fixed-expression: $1 është shprehje e ngulitur. Mësoje të tërën, pa i ndryshuar fjalët ose rendin e tyre.
  verb-takes-preposition: $1 lidhet me plotësin e vet me anë të $2. Mësoji të dyja bashkë.
  verb-takes-direct-object: $1 e merr kundrinorin drejtpërdrejt, pa fjalë lidhëse në mes.
  word-for-this-sense: Ky kuptim kërkon $1. Fjala e ngjashme $2 përdoret në raste të tjera.
  form-needed: Ky ndërtim kërkon formën që quhet $1.
  form-matches-speaker: Kjo fjalë varet nga kush flet, për shembull një burrë apo një grua.
  form-matches-listener: "Forma varet nga kujt i drejtohesh: nga gjinia, nga numri dhe nga sa mirë e njeh."
  negation-with: $1 e bën mohore këtë lloj fjalie.
  negation-around-verb: "Mohimi ka dy pjesë: $1 vendoset para foljes dhe $2 pas saj."
  question-with: Me shtimin e $1, pohimi kthehet në pyetje që merr përgjigjen po ose jo.
  question-by-intonation: Pyetja mund ta ruajë rendin e fjalisë dëftore. E dallon vetëm intonacioni ose pikëpyetja.
  question-by-alternatives: Pyetja bëhet duke dhënë bashkë pohimin dhe mohimin, si te $1.
  have-with: "$1 tregon se dikush ka diçka: zotëruesi është kryefjalë dhe sendi është kundrinor."
  have-as-existence: Për të shprehur zotërimin, thuhet me $1 se sendi gjendet te zotëruesi ose ekziston për të.
  existence-with: $1 tregon se diçka ekziston ose ndodhet diku.
  absence-with: $1 tregon se diçka mungon ose se dikush nuk e ka.
  like-with: Me $1, personi është kryefjalë, ndërsa ajo që i pëlqen është kundrinor.
  liked-thing-is-subject: Me $1, kryefjala është ajo që pëlqehet ose dëshirohet, jo personi që e ndien këtë.
  want-with: $1 tregon çfarë dëshiron të ketë ose të bëjë dikush.
  command-form: Për t'i thënë dikujt ç'të bëjë, përdoret urdhërorja. Nuk ka nevojë të përmendet dëgjuesi.
  negative-command-with: Për t'i thënë dikujt të mos bëjë diçka, përdoret $1.
  suggestion-with: Me $1 propozohet të bëhet diçka së bashku.
  ability-with: $1 tregon se dikush është në gjendje të bëjë diçka.
  skill-or-possibility: $1 përdoret për një aftësi të mësuar, ndërsa $2 për atë që lejojnë rrethanat.
  past-with: $1 tregon se veprimi ka ndodhur tashmë.
  past-negation-with: Për të thënë se diçka nuk ndodhi, përdoret $1.
  future-with: $1 tregon se veprimi do të ndodhë më vonë.
  plan-with: $1 e paraqet veprimin si diçka që dikush ka ndër mend ta bëjë.
  progressive-with: $1 tregon se veprimi është duke u kryer në kohën për të cilën flitet.
  simple-form-for-progress: Forma e zakonshme e foljes vlen edhe për një veprim në vazhdim. Një fjalë kohore mund ta sqarojë këtë.
  adverb-with: $1 e kthen një cilësi në mënyrë të kryerjes së veprimit.
  comparative-with: $1 tregon se njëri e ka një cilësi në shkallë më të lartë se tjetri.
  than-with: $1 shënon atë me të cilën bëhet krahasimi.
  superlative-with: $1 veçon atë që e ka një cilësi në shkallën më të lartë.
  equality-with: $1 tregon se dy njerëz a sende e kanë një cilësi në të njëjtën shkallë.
  necessity-with: $1 tregon se diçka duhet bërë patjetër.
  advice-with: $1 e paraqet veprimin si ide të mirë, jo si detyrim.
  reason-with: $1 shënon arsyen. Pjesa tjetër tregon çfarë shpjegon ajo.
  contrast-with: $1 lidh dy mendime kur i dyti bie ndesh me atë që pritet nga i pari.
  consequence-with: $1 të çon nga një fakt te rrjedhoja e tij.
  request-with: $1 e kthen urdhrin në kërkesë të sjellshme.
  experience-with: $1 tregon nëse diçka ka ndodhur ndonjëherë në jetën e dikujt.
  already-with: $1 tregon se diçka ka ndodhur tashmë, ndoshta më shpejt se ç'pritej.
  still-with: $1 tregon se një gjendje vazhdon pa ndryshuar.
  not-yet-with: $1 përdoret kur diçka nuk ka ndodhur deri tani, por ende pritet.
  that-clause-with: $1 e kthen një fjali të tërë në atë që dikush thotë, mendon ose di.
  when-with: $1 e paraqet një ngjarje si kohën kur ndodh një tjetër.
  relative-with: $1 e lidh fjalinë përcaktore me një emër dhe ndihmon të kuptohet për cilin flitet.
  relative-word-form: Përemri lidhor përshtatet me emrin që përshkruhet, por rasën e merr nga funksioni në fjalinë e vet.
  relative-by-verb-form: Me formën foljore $1, një fjali e tërë përshkruan një emër pa përemër lidhor.
  relative-correlative: $1 hap një fjali përcaktore, ndërsa $2 e rimerr atë në fjalinë kryesore.
  condition-with: $1 shënon një kusht që mund të plotësohet vërtet. Fjalia tjetër jep rrjedhojën.
  unless-with: $1 shënon të vetmin rast kur thënia kryesore nuk do të vlente.
  as-long-as-with: $1 tregon se një gjë vlen për sa kohë vlen një tjetër.
  background-and-event: $1 tregon çfarë po ndodhte, ndërsa $2 ngjarjen që ndodhi ndërkohë.
  before-with: "$1 shënon veprimin e mëvonshëm: ngjarja kryesore ndodh para tij."
  after-with: $1 shënon veprimin që mbaron i pari. Ngjarja kryesore ndodh pas tij.
  purpose-with: "$1 tregon përse kryhet veprimi: qëllimin që dikush shpreson të arrijë."
  purpose-for-other-with: "$1 shënon një qëllim me kryefjalë të vetën: dikush vepron që të ndodhë diçka tjetër."
  reported-tense-shifts: Kur përcillet diçka e thënë më parë, folja zhvendoset një hap drejt së shkuarës.
  reported-tense-stays: Fjalët e përcjella ruajnë kohën që përdori vetë folësi.
  indirect-question-with: $1 shënon një pyetje të futur brenda një fjalie tjetër.
  indirect-question-order: Pyetja brenda një fjalie tjetër ka rendin e fjalisë së varur, jo atë të pyetjes së drejtë.
  ask-someone-with: $1 shënon veprimin që i kërkohet ose i urdhërohet dikujt tjetër.
  duration-with: $1 tregon sa zgjat diçka.
  since-with: $1 e mat kohën nga çasti kur nisi diçka deri tani.
  past-habit-with: $1 tregon atë që ndodhte rregullisht në të shkuarën dhe ndoshta nuk ndodh më.
  start-stop-with: $1 bashkohet me një veprim për të treguar se ai fillon, vazhdon ose ndalet.
  become-with: $1 tregon kalimin në një gjendje të re.
  passive-with: Me $1, fjalia tregon çfarë i bëhet dikujt a diçkaje. Vepruesi mund të mos përmendet.
  agent-with: $1 shënon vepruesin kur fjalia flet për atë që e pëson veprimin.
  people-in-general-with: $1 tregon çfarë bëjnë njerëzit në përgjithësi, pa përmendur askënd.
  possibility-with: $1 e paraqet diçka si të mundshme, jo si të sigurt.
  deduction-with: $1 shënon një përfundim që folësi e nxjerr nga të dhënat.
  seeming-with: $1 jep një përshtypje pa e paraqitur si fakt.
  too-much-with: $1 tregon se diçka e kalon masën e duhur.
  enough-with: $1 tregon se diçka e arrin masën e nevojshme.
  although-with: $1 pranon një fakt, ndërsa thënia kryesore vlen pavarësisht prej tij.
  unreal-condition-with: $1 shënon një kusht vetëm të përfytyruar, jo gjendjen e vërtetë.
  unreal-result-with: $1 tregon çfarë do të ndodhte po të ishin gjërat ndryshe.
  past-form-for-unreal: Këtu forma e së shkuarës tregon largësi nga realiteti, jo kohë të shkuar.
  wish-with: $1 shpreh dëshirën që gjërat të ishin ndryshe nga ç'janë.
  unreal-past-with: Me $1 përfytyrohet një e shkuar që nuk ndodhi dhe që nuk ndryshohet më.
  should-have-with: $1 tregon çfarë do të kishte qenë e drejtë dhe nënkupton se gjërat shkuan ndryshe.
  have-done-with: $1 tregon se kryefjala e porosit punën dhe atë e kryen dikush tjetër.
  causative-with: $1 tregon se një person a send e bën një tjetër të veprojë.
  permission-with: $1 tregon se dikush lejohet të bëjë diçka.
  degree-result-with: $1 e lidh shkallën e lartë të diçkaje me rrjedhojën që sjell.
  the-more-with: $1 shënon një ndryshim, ndërsa $2 një tjetër që ecën në një hap me të.
  in-step-with: $1 tregon se një gjë ndryshon në një hap me një tjetër.
  earlier-past-with: $1 tregon se kjo kishte ndodhur para një çasti tjetër të së shkuarës.
  as-soon-as-with: $1 tregon se një ngjarje pason një tjetër pa asnjë vonesë.
  until-with: $1 shënon pikën deri ku vazhdon diçka.
  empty-negative: Me $1, folja merr një mohim që është pjesë e ndërtimit dhe nuk mohon asgjë.
  not-only-with: $1 tregon se pika e parë nuk është gjithçka, ndërsa $2 shton një tjetër.
  either-or-with: $1 paraqet disa mundësi, nga të cilat vlen njëra.
  neither-nor-with: Me $1, mundësitë e përmendura përjashtohen njëra pas tjetrës.
  whose-with: $1 e përshkruan një person a send përmes diçkaje që i përket.
  where-clause-with: $1 e përshkruan një vend përmes asaj që ndodh aty.
  extra-information: Kjo pjesë shton një fakt kalimthi. Nuk nevojitet për të kuptuar për kë a për çfarë flitet.
  instead-with: $1 shënon atë që lihet mënjanë për diçka tjetër.
  without-doing-with: $1 shënon një veprim që nuk kryhet, ndërkohë që kryhet ai kryesori.
  preference-with: $1 peshon dy mundësi dhe tregon cila parapëlqehet.
  hearsay-with: $1 përcjell atë që thuhet ose besohet, pa dhënë garanci për të.
  demand-takes-form: Ajo që këshillohet ose kërkohet nuk është ende fakt, prandaj folja merr formën që quhet $1.
  whereas-with: $1 vë përballë dy fakte për të treguar dallimin mes tyre.
  despite-with: $1 shënon një pengesë që nuk e ndryshon përfundimin.
  even-if-with: Me $1 përfytyrohet një rast dhe thuhet se përfundimi do të mbetej i njëjtë.
  single-out-with: "$1 veçon një pjesë të fjalisë: pikërisht këtë dhe asnjë tjetër."
  lead-up-with: Pjesa me $1 ngjall një pritje, ndërsa pjesa tjetër e fjalisë jep thelbin.
  no-matter-with: "$1 e lë të hapur shkallën ose zgjedhjen: përfundimi është i njëjtë në çdo rast."
  whether-or-not-with: $1 përfshin të dyja mundësitë dhe tregon se asnjëra nuk e ndryshon përfundimin.
  mixed-condition: Kushti përfytyron një të shkuar tjetër, ndërsa rrjedhoja tregon si do të ishin gjërat tani.
  past-deduction-with: Me $1, nga ajo që dihet tani nxirret çfarë ka të ngjarë të ketë ndodhur më parë.
  accompanying-with: $1 shënon një veprim a gjendje që shoqëron veprimin kryesor.
  shared-subject: Kjo pjesë e shkurtër nuk ka kryefjalë të vetën. Ka të njëjtën kryefjalë me foljen kryesore.
  action-as-noun-with: $1 e trajton veprimin si emër, kështu ai mund të jetë kryefjalë ose kundrinor.
  formal-link-with: $1 është mënyrë zyrtare për të treguar ku mbështetet një thënie ose për çfarë bën fjalë.
  tendency-with: $1 tregon se diçka ndodh shpesh, pa pohuar se ndodh gjithmonë.
  partial-denial-with: $1 mohon vetëm një pjesë ose një kuptim të pohimit. Pjesa tjetër mund të jetë e vërtetë.
  provided-with: "$1 vë një kusht: marrëveshja vlen vetëm nëse ai plotësohet."
  in-case-with: $1 shënon diçka që mund të ndodhë dhe për të cilën ia vlen të përgatitesh.
  otherwise-with: $1 tregon çfarë do të ndodhë nëse nuk bëhet ajo që sapo u tha.
  only-after-with: $1 thekson se diçka ndodh pikërisht atëherë dhe jo më herët.
  as-if-with: $1 e krahason situatën me një tjetër vetëm të përfytyruar.
  just-as-with: "$1 heq një paralele: ajo që vlen në njërin rast vlen edhe në tjetrin."
  let-alone-with: "$1 lidh dy raste: kur edhe njëri është në dyshim, për tjetrin as që bëhet fjalë."
  far-from-with: $1 hedh poshtë një përshkrim dhe lë të kuptohet se e kundërta është më afër së vërtetës.
  not-so-much-with: $1 peshon dy përshkrime dhe e lë njërin mënjanë për atë më të saktin.
  double-negative: Këtu dy mohime e shuajnë njëri-tjetrin dhe japin një pohim të matur ose të theksuar.
  understatement-with: $1 e thotë gjënë thatë dhe e lë dëgjuesin të kuptojë diçka shumë më të fortë.
  rhetorical-question: Kjo pyetje nuk pret përgjigje. Ajo pohon diçka duke nënkuptuar se përgjigjja dihet.
  parallel-halves: Të dyja gjysmat janë ndërtuar njësoj, kështu bien në sy fjalët që ndryshojnë.
  formal-duty-with: Në tekstet zyrtare, $1 përcakton çfarë detyrohet të bëjë dikush.
  formal-right-with: Në tekstet zyrtare, $1 tregon çfarë ka të drejtë të bëjë dikush.
  remote-condition-with: $1 parashtron në stil zyrtar një rast që ka pak gjasa, por është i mundshëm.
  extent-with: $1 tregon në ç'masë është e vërtetë diçka, jo nëse është e vërtetë.
  deny-inference-with: $1 e lë faktin në fuqi, por hedh poshtë përfundimin që mund të nxirret prej tij.
  soften-with: $1 e bën thënien më pak të prerë dhe i lë vend mendimit të tjetrit.
  tactful-refusal-with: $1 e paraqet refuzimin si keqardhje ose si pasojë të rrethanave, jo si mungesë dëshire.
  literary-form: $1 i përket gjuhës zyrtare ose letrare. Në të folurit e përditshëm përdoret një formë më e thjeshtë.
  foreshadow-with: $1 e hedh vështrimin nga një çast i së shkuarës tek ajo që do të ndodhte më vonë.
  nested-clauses: Një fjali ndodhet brenda një tjetre. Secila ruan rendin e vet dhe shërben si një pjesë e vetme e më të madhes.
  were-it-not-with: Me $1 përfytyrohet mungesa e diçkaje, për të treguar se ajo ishte vendimtare.
  on-the-verge-with: $1 na çon në çastin pak para se të ndodhë diçka.
  nearly-with: $1 tregon se diçka për pak ndodhi, por nuk ndodhi.
  repeat-left-out: Fjalët që vetëm do të përsëriteshin nuk thuhen. Dëgjuesi i merr me mend nga gjysma tjetër.
  stand-in-word: $1 zëvendëson fjalë të thëna më parë, që të mos përsëriten.
  former-latter-with: $1 i referohet së parës nga dy gjërat e përmendura, ndërsa $2 së dytës.
  respectively-with: "$1 i çifton dy lista sipas radhës: të parin me të parin, të dytin me të dytin."
  concede-return-with: $1 pranon diçka, ndërsa $2 të kthen tek ajo që folësi do vërtet të thotë.
  all-the-more-with: $1 tregon se një arsye e caktuar e bën diçka edhe më të fortë se ç'do të ishte pa të.
