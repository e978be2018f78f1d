labels:
  DEFINITE: kinachojulikana
  INDEFINITE: fulani
  SINGULAR: umoja
  PLURAL: wingi
  DUAL: uwili
  MASCULINE: kiume
  FEMININE: kike
  NEUTER: jinsi huria
  COMMON_GENDER: jinsi ya jumla
  ANIMATE: chenye uhai
  INANIMATE: kisicho hai
  NOUN_CLASS: ngeli
  CLASSIFIER: neno la kuhesabia
  FIRST_PERSON: nafsi ya kwanza
  SECOND_PERSON: nafsi ya pili
  THIRD_PERSON: nafsi ya tatu
  INCLUSIVE: pamoja nawe
  EXCLUSIVE: bila wewe
  SUBJECT: kiima
  OBJECT: yambwa
  TOPIC: mada
  FOCUS: kinacholengwa
  EMPHASIS: msisitizo
  CONTRAST: ukinzani
  NOMINATIVE: uhusika kiima
  ACCUSATIVE: uhusika yambwa
  GENITIVE: uhusika milikishi
  DATIVE: uhusika yambiwa
  INSTRUMENTAL: uhusika ala
  LOCATIVE: mahali
  PREPOSITIONAL: uhusika kihusishi
  ABLATIVE: uhusika chanzo
  VOCATIVE: mwito
  PARTITIVE: uhusika sehemu
  ERGATIVE: uhusika mtenda
  OBLIQUE: uhusika tegemezi
  COMITATIVE: pamoja na
  ABESSIVE: bila
  INESSIVE: ndani ya
  ELATIVE: kutoka ndani
  ILLATIVE: kuingia ndani
  ADESSIVE: kwenye
  ALLATIVE: kuelekea
  SUPERESSIVE: juu ya
  SUBLATIVE: kuelekea juu ya
  DELATIVE: kutoka juu, kuhusu
  ESSIVE: kama
  TRANSLATIVE: kugeuka kuwa
  TERMINATIVE: hadi
  POSSESSIVE: kimilikishi
  CONSTRUCT: nomino iliyounganishwa
  EZAFE: irabu unganishi
  PRESENT: wakati uliopo
  PAST: wakati uliopita
  FUTURE: wakati ujao
  PERFECT: hali timilifu
  PAST_PERFECT: wakati uliopita timilifu
  IMPERFECT: wakati uliopita endelevu
  AORIST: wakati uliopita sahili
  PROGRESSIVE: hali ya kuendelea
  HABITUAL: hali ya mazoea
  PERFECTIVE: tendo lililokamilika
  IMPERFECTIVE: kuendelea au kurudiwa
  EXPERIENTIAL: kuwahi kutenda
  RESULTATIVE: matokeo
  DURATIVE: hali ya kudumu
  CHANGE_OF_STATE: hali mpya
  DIRECTIONAL: mwelekeo
  INDICATIVE: hali ya kuarifu
  SUBJUNCTIVE: hali tegemezi
  CONDITIONAL: hali ya masharti
  IMPERATIVE: amri
  JUSSIVE: hali ya kuhimiza
  OPTATIVE: matamanio
  VOLITIONAL: nia
  NECESSITATIVE: ulazima
  POTENTIAL: uwezo
  EVIDENTIAL: kuambiwa au kukisia
  PRESUMPTIVE: dhana
  INFINITIVE: kitenzi kisoukomo
  SUPINE: supino
  STEM: shina
  PARTICIPLE: kitenzi kivumishi
  GERUND: jerundi
  CONVERB: kitenzi unganishi
  VERBAL_NOUN: kitenzi jina
  ATTRIBUTIVE: umbo la kivumishi
  ADVERBIAL: umbo la kielezi
  PASSIVE: kauli ya kutendwa
  CAUSATIVE: kauli ya kutendesha
  REFLEXIVE: kujitendea
  RECIPROCAL: kauli ya kutendana
  APPLICATIVE: kauli ya kutendea
  ACTOR_VOICE: mtenda analengwa
  OBJECT_VOICE: yambwa inalengwa
  LOCATIVE_VOICE: mahali panalengwa
  COMPARATIVE: zaidi
  SUPERLATIVE: kuliko vyote
  FAMILIAR: kirafiki
  POLITE: kwa adabu
  HONORIFIC: kwa heshima
  HUMBLE: kwa unyenyekevu
  SOFTENER: neno la upole
  QUESTION: swali
  RELATIVE: kirejeshi
  LINKER: kiunganishi
  QUOTATIVE: neno la kunukuu
  NOMINALIZER: huunda nomino
  NEGATIVE: ukanushi
  AUXILIARY: kitenzi kisaidizi
  COPULA: kitenzi kishirikishi
  PLACEHOLDER: kishika nafasi
  IMPERSONAL: bila mtenda
  PARTICLE: kijineno
  PART: sehemu nyingine

notes:
  subject-first: Kwa kawaida kiima huanza kishazi, ili msikilizaji ajue mara moja ni nani au nini kinachozungumziwa.
  subject-before-verb: "Kiima hutangulia kitenzi: kwanza mtenda, kisha anachotenda."
  subject-after-verb-second: Sentensi ikianza kwa kitu kingine, kitenzi hubaki katika nafasi ya pili na kiima huja baada yake.
  subject-after-verb: Kitenzi hutajwa kwanza, kisha kiima hufuata kueleza ni nani au nini.
  subject-after-verb-in-question: Katika swali, kiima huja baada ya kitenzi, au baada ya kitenzi kisaidizi kikiwepo.
  subject-before-complement: Kwanza taja mtu au kitu, kisha useme ni nini au kikoje.
  subject-after-complement: Sifa hutajwa kwanza, kisha hufuata mtu au kitu chenye sifa hiyo.
  new-subject-last: Kiima ambacho ni habari mpya kwa msikilizaji huwekwa mwishoni.
  existing-thing-after-verb: Ili kusema kwamba kitu kipo, anza kwa kitenzi, kisha ukitaje kitu hicho.
  placeholder-subject: $1 hushika nafasi ya kiima karibu na kitenzi, bila kutaja kitu chochote.
  verb-after-subject: "Kitenzi hufuata kiima: taja ni nani au nini, kisha tendo au hali yake."
  verb-second: Katika kishazi kikuu, kitenzi huchukua nafasi ya pili, bila kujali kirai kinachotangulia.
  verb-last: Kitenzi hufunga kishazi chake. Nani, nini, wapi na lini hutajwa kabla yake.
  verb-last-after: Baada ya $1, kitenzi huwekwa mwishoni mwa kishazi chake.
  verb-last-in-subclause: Katika kishazi tegemezi, kitenzi huwekwa mwishoni.
  verb-first: "Kwa kawaida kitenzi huanza kishazi: kwanza tukio, kisha wahusika."
  verb-first-no-subject: Kiima hakitajwi hapa, kwa hiyo kishazi kinaweza kuanza moja kwa moja kwa kitenzi.
  verb-first-after-clause: Kishazi cha mwanzo hujaza nafasi ya kwanza, kwa hiyo kitenzi kikuu huja mara baada yake.
  verb-first-in-question: Kuanza kwa kitenzi huonyesha swali linalojibiwa kwa ndiyo au hapana.
  verb-first-in-command: Agizo huanza kwa kitenzi, ili msikilizaji ajue mara moja la kufanya.
  verb-after-question-word: Kiulizi huja kwanza, na kitenzi hukifuata moja kwa moja.
  verb-after-opener: Kirai cha mwanzo huweka msingi, kisha kitenzi hufuata kueleza kinachotokea.
  verb-after-linker: Kiunganishi huanza kishazi, na kitenzi hufuata kama katika taarifa ya kawaida.
  verb-before-object: Kitenzi huja kwanza, kisha maneno yanayokamilisha maana yake.
  verb-after-object: Maneno yanayokamilisha maana ya kitenzi huja kwanza, kisha kitenzi hufuata.
  verb-before-clause: Kitenzi huja kwanza na kuelekeza kwenye kishazi kinachokamilisha wazo.
  verb-before-new-subject: Sentensi inapotambulisha mtu au kitu kipya, kitenzi hutangulia.
  verb-before-subject-after: Kishazi kikianza kwa $1, kitenzi hutangulia kiima.
  verb-first-in-condition: Kutanguliza kitenzi huonyesha kwamba kishazi hiki ni sharti, bila kuhitaji kiunganishi.
  verb-after-experiencer: Kwanza hutajwa mtu anayehisi, anayehitaji au aliye na kitu, kisha kitenzi.
  second-verb-last: Sehemu ya kwanza tu ya kitenzi ndiyo huja mapema. Zilizobaki huwekwa mwishoni mwa kishazi.
  second-verb-follows: Kitenzi cha kwanza hutangulia, na sehemu inayokamilisha maana yake hufuata.
  helper-before-verb: Kitenzi kisaidizi hutangulia kitenzi kinachotaja tendo.
  helper-after-verb: Tendo hutajwa kwanza. Kitenzi kisaidizi hufuata na kuonyesha wakati, uwezo, ulazima au mtazamo.
  main-verb-before-helper: Kitenzi kinachotaja tendo hutangulia kitenzi kisaidizi.
  verbs-together: Sehemu za kitenzi hukaa pamoja na kufanya kazi kama kitu kimoja.
  verbs-in-time-order: "Vitenzi hupangwa kwa mfuatano wa matukio: linalotokea kwanza hutajwa kwanza."
  result-after-verb: Tendo huja kwanza, kisha neno linaloonyesha matokeo au mwelekeo wake.
  object-after-verb: "Yambwa hufuata kitenzi: kwanza tendo, kisha mtu au kitu kinachotendwa."
  object-before-verb: "Yambwa hutangulia kitenzi: kwanza mtu au kitu kinachotendwa, kisha tendo."
  object-between-verbs: Yambwa huwekwa katikati ya sehemu mbili za kitenzi.
  object-after-subject: Kwa kawaida mtenda hutajwa kabla ya mtu au kitu kinachotendwa.
  object-after-receiver: Kwanza taja anayepokea, kisha anachopokea.
  object-before-receiver: Kwanza taja kitu kinachotolewa, kisha mpokeaji wake.
  object-before-verb-with: $1 huweka yambwa kabla ya kitenzi, kisha kitenzi hueleza inavyotendwa.
  receiver-before-object: Mpokeaji hutajwa kabla ya kitu anachopewa, anachoonyeshwa au anachoambiwa.
  receiver-after-object: Kwanza taja kitu, kisha mtu anayekipokea.
  receiver-after-verb: Mtu anayelengwa na tendo hutajwa baada ya kitenzi.
  receiver-before-verb: Mtu anayelengwa na tendo hutajwa kabla ya kitenzi.
  pronoun-before-verb: Kiwakilishi kifupi kisicho na mkazo hutangulia kitenzi, hata pale ambapo nomino ingekifuata.
  pronoun-attached-after-verb: Katika umbo hili la kitenzi, kiwakilishi kifupi hufuata kitenzi na kuambatana nacho.
  pronoun-early: Kiwakilishi kifupi hutaja kitu kinachojulikana tayari, kwa hiyo huja mapema, kabla ya habari mpya.
  clitic-second: Maneno mafupi yasiyo na mkazo hayawezi kuanza kishazi. Huja mara baada ya neno au kirai cha kwanza.
  clitic-cluster: Maneno mafupi yasiyo na mkazo huegemea neno linaloyatangulia na hufuatana kwa mpangilio maalumu.
  complement-after-verb: Maneno yanayoeleza mtu au kitu ni nini, au kinakuwaje, hufuata kitenzi.
  complement-before-verb: Maneno yanayoeleza mtu au kitu ni nini, au kinakuwaje, hutangulia kitenzi.
  complement-after-subject: Maelezo hufuata mtu au kitu kinachoelezwa.
  complement-first: Maelezo huanza kishazi, kwa kuwa ndiyo jambo kuu la msemaji.
  complement-after-object: Kwanza taja yambwa, kisha useme ni nini, inakuwaje au inaitwaje.
  topic-first: Sentensi hutaja mada yake kwanza, kisha husema jambo kuihusu.
  topic-before-comment: Mada hutangulia yanayosemwa kuihusu, hata kama maneno mengine yameanza sentensi.
  subject-after-topic: Mada huweka muktadha, kisha kiima hutaja mtu au kitu kinachohusika.
  focus-before-verb: Habari mpya au muhimu zaidi huwekwa kabla tu ya kitenzi.
  verb-after-focus: Kitenzi huja mara baada ya maneno yenye mkazo mkuu.
  focus-last: Yanayojulikana tayari huja mapema, na sehemu mpya au muhimu huwekwa mwishoni.
  emphasis-first: Kukiweka kirai mwanzoni hukipa uzito au hukitofautisha na kitu kingine.
  experiencer-first: Mtu anayehisi, anayehitaji au aliye na kitu hutajwa kwanza, ingawa si kiima kisarufi.
  experiencer-before-verb: Mhusika hutajwa kabla ya neno linaloeleza anachohisi, anachohitaji au alicho nacho.
  experiencer-after-verb: Kwanza hutajwa hisia, hitaji au hali, kisha mtu anayehusika.
  thing-after-experiencer: Mtu hutajwa kwanza, kisha kitu alicho nacho, anachopenda au anachohitaji.
  doer-after-verb: Mtenda hufuata kitenzi, hata kama sentensi inahusu kitu kingine.
  doer-before-verb: Mtenda hutangulia kitenzi, hata kama si kiima kisarufi.
  time-first: Maneno ya wakati yanaweza kuanza kishazi na kuweka muktadha wa yote yanayofuata.
  time-before-verb: Taja wakati kwanza, kisha useme kinachotokea au hali ilivyo.
  time-after-verb: Wakati hutajwa baada ya kitenzi, isipokuwa unapotangulizwa ili kuweka muktadha.
  time-after-subject: Wakati hutajwa mapema, mara baada ya mtu au kitu kinachozungumziwa.
  time-before-place: Wakati na mahali vikitajwa pamoja, kwa kawaida wakati hutangulia.
  frequency-before-verb: Maneno mafupi yanayoeleza mara ngapi, tayari au bado hutangulia kitenzi kikuu.
  frequency-after-verb: Maneno mafupi yanayoeleza mara ngapi, tayari au bado hufuata kitenzi kinachoonyesha wakati.
  duration-after-verb: Muda wa tendo, au idadi ya mara linapotokea, hutajwa baada ya kitenzi.
  place-first: Kishazi kinaweza kuanza kwa mahali, kisha kueleza kilichopo au kinachotokea hapo.
  place-after-verb: Kitenzi huja kwanza, kisha mahali hufuata kueleza wapi, kwenda wapi au kutoka wapi.
  place-before-verb: Maneno yanayoeleza wapi, kwenda wapi au kutoka wapi hutangulia kitenzi.
  place-before-time: "Kwa kawaida mahali hutangulia wakati: kwanza wapi, kisha lini."
  place-after-subject: Kwanza taja mtu au kitu, kisha mahali.
  destination-after-verb: Mahali ambapo mtu au kitu hufikia hutajwa baada ya kitenzi, kama matokeo ya tendo.
  manner-after-verb: Kwanza taja tendo, kisha ueleze vipi, kwa nini, kiasi gani au pamoja na nani.
  manner-before-verb: Maneno yanayoeleza vipi, kwa nini, kiasi gani au pamoja na nani hutangulia kitenzi.
  manner-after-object: Kitenzi na yambwa yake hukaa pamoja, na maelezo mengine hufuata.
  manner-after-subject: Kitenzi kikiachwa, maneno yanayoeleza namna hufuata kiima moja kwa moja.
  manner-first: Sababu au hali inaweza kuanza kishazi, kama msingi wa yanayofuata.
  detail-before-description: Maneno yanayopima au kufafanua sifa huitangulia.
  detail-after-description: Taja sifa kwanza, kisha maneno yanayoipima au kuifafanua.
  detail-between-verbs: Maelezo ya tendo huwekwa katikati ya sehemu mbili za kitenzi.
  coverb-before-verb: Kirai chenye $1 huweka msingi, kwa hiyo hutangulia tendo au sifa kuu.
  standard-before-adjective: Kwanza taja unacholinganisha nacho, kisha sifa inayolinganishwa.
  standard-after-adjective: Kwanza taja sifa, kisha unacholinganisha nacho.
  comparison-first: Mambo mawili yanapobadilika pamoja, kila sehemu huanza kwa maneno ya kuzidi au kupungua.
  long-phrase-last: Kirai kirefu au wazo la nyongeza linaweza kuwekwa mwishoni, ili kiini cha sentensi kibaki pamoja.
  question-word-first: Kiulizi huanza kishazi, ili msikilizaji ajue mara moja kinachoulizwa.
  question-word-in-place: Kiulizi hakihamii mwanzoni. Hukaa pale ambapo jibu lingekaa.
  question-word-before-verb: Kiulizi hukaa kabla tu ya kitenzi, penye mkazo mkuu.
  question-particle-first: $1 huanza kishazi na kukifanya kiwe swali.
  question-particle-last: $1 mwishoni huonyesha swali. Maneno mengine hubaki katika mpangilio wa kawaida.
  question-particle-after-focus: $1 huunda swali na huja mara baada ya neno linaloulizwa.
  negation-before-verb: Kikanushi hutangulia kitenzi kinachokanushwa.
  negation-after-verb: Kikanushi hufuata kitenzi kinachoonyesha wakati.
  negation-before-verb-in-subclause: Katika kishazi tegemezi, kikanushi hutangulia kitenzi.
  negation-before-denied: Kikanushi hukaa kabla tu ya sehemu inayokanushwa.
  negation-after-denied: Kwanza taja kitu au sifa, kisha uweke kikanushi.
  negation-first: Kikanushi huanza kishazi na kukanusha yanayofuata.
  negation-last: Kikanushi huja mwishoni na kukanusha yaliyotangulia.
  verb-after-negation: Kikanushi hutangulia, na kitenzi kinachokanushwa hufuata.
  adverb-before-verb: Neno fupi linaloiwekea kauli mipaka au hisia hutangulia tendo au sifa.
  adverb-after-verb: Neno fupi linaloiwekea kauli mipaka au hisia hufuata kitenzi kinachoonyesha wakati.
  comment-first: Neno linaloonyesha mtazamo wa msemaji kuhusu kauli nzima linaweza kuitangulia.
  particle-first: $1 huanza kishazi na kuashiria aina ya ujumbe unaofuata.
  particle-second: Kishazi hakiwezi kuanza kwa $1. Nafasi yake ni baada ya neno au kirai cha kwanza.
  particle-last: $1 huja mwishoni na kuyapa hisia fulani yote yaliyotangulia.
  particle-before-focus: $1 hukaa kabla tu ya maneno yanayolengwa. Nafasi yake ikibadilika, maana hubadilika.
  particle-after-focus: $1 hukaa mara baada ya maneno yanayolengwa. Nafasi yake ikibadilika, maana hubadilika.
  marker-before-verb: $1 hutangulia kitenzi ili kuonyesha wakati wa tendo au hatua liliyofikia.
  marker-after-verb: $1 hufuata kitenzi ili kuonyesha kama tendo limekamilika, linaendelea au halijatokea.
  response-first: Salamu, mwitikio au jibu fupi huja kwanza, nje ya sentensi inayofuata.
  address-first: Kumtaja msikilizaji kwanza humfanya asikilize. Jina hukaa nje ya sentensi yenyewe.
  address-last: Jina la msikilizaji linaweza kuongezwa mwishoni, ujumbe ukishakamilika.
  courtesy-before-verb: Neno la adabu hutangulia kitenzi na kulipa ombi upole tangu mwanzo.
  courtesy-last: Neno la adabu mwishoni huipa sentensi nzima upole.
  tag-last: Swali fupi linaloongezwa mwishoni humwalika msikilizaji akubali.
  aside-after-phrase: Maoni ya pembeni hufuata maneno yanayohusika. Sentensi ingekamilika hata bila maoni hayo.
  fragment-alone: Jibu fupi au mshangao hauhitaji sentensi kamili. Muktadha hueleza yaliyobaki.
  linker-first: Kiunganishi huanza kishazi chake na kuonyesha kinavyohusiana na sehemu nyingine.
  linker-last: Kiunganishi hufunga kishazi chake na kukiunganisha na sehemu nyingine ya sentensi.
  linker-between-clauses: Neno hili huunganisha kauli mbili zenye hadhi sawa na hukaa kati yake. Kila moja hubaki na mpangilio wake.
  linker-opens-sentence: Kiunganishi cha mwanzoni huunganisha kauli hii na yaliyotangulia kusemwa.
  linker-after-subject: Kiunganishi hiki hukaa ndani ya kishazi, baada ya mtu au kitu kinachozungumziwa.
  linker-after-verb: Kiunganishi hiki hufuata kitenzi badala ya kuanza kishazi.
  linker-before-verb: Kiunganishi hiki hutangulia tendo au sifa inayohusika.
  linker-takes-first-place: $1 hujaza nafasi ya kwanza katika kishazi, kwa hiyo kitenzi huja mara baada yake.
  correlative-opens-main: $1 hurejelea kishazi kilichotangulia na kuleta yanayotokana nacho.
  relative-word-first: Neno linalorejelea nomino huanza kishazi kinachoieleza, bila kujali kazi yake humo.
  opener-first: $1 huanza kishazi, bila kujali kazi yake humo, pamoja na maneno yake yote.
  relative-after-noun: Kwanza taja mtu au kitu. Kishazi kinachotoa maelezo yake hufuata.
  relative-before-noun: Kishazi kizima cha maelezo huja kwanza, kisha nomino inayoelezwa.
  clause-before-main: Kishazi kinachoweka muktadha huja kwanza na kuelekeza kwenye jambo kuu.
  clause-after-main: Jambo kuu huja kwanza, na kishazi hiki hufuata ili kulieleza au kulikamilisha.
  content-before-verb: Yanayosemwa, kufikiriwa au kutakiwa huja kwanza, kisha kitenzi kinachoyaripoti.
  content-after-verb: Yanayosemwa, kufikiriwa au kutakiwa hufuata kitenzi kinachoyatambulisha.
  quotative-after-quote: $1 hufunga maneno au mawazo yanayoripotiwa, kama alama ya kunukuu inayotamkwa.
  converb-before-main: Kitenzi hiki hufunga kishazi chake kwa umbo unganishi, linaloashiria kwamba tendo kuu linafuata.
  infinitive-last: Kitenzi kisoukomo hufunga kirai chake, baada ya maneno yake yote.
  infinitive-first: Umbo hili la kitenzi halihitaji kiima chake. Huanza kirai, na maelezo hufuata.
  reporting-verb-after-quote: Baada ya maneno yaliyonukuliwa, kitenzi cha kusema hutangulia msemaji.
  subject-after-particle: Kitenzi hakiwezi kuja mara baada ya $1. Kiima huja kwanza, kikiwa nomino au kiwakilishi kilichoambatishwa.
  verb-after-clitics: Maneno mafupi yasiyo na mkazo huchukua nafasi zao kwanza, kisha kitenzi hufuata.
  adjective-before-noun: Kivumishi hutangulia nomino yake.
  adjective-after-noun: Nomino huja kwanza, kisha kivumishi chake hufuata.
  word-before-noun: $1 hutangulia nomino yake.
  word-after-noun: $1 hufuata nomino yake.
  word-before-word: Maneno haya yakitumika pamoja, $1 hutangulia $2.
  owner-before-thing: Mmiliki hutajwa kwanza, kisha anachomiliki.
  owner-after-thing: Kitu hutajwa kwanza, kisha mmiliki wake.
  definite-known: $1 huonyesha kwamba msikilizaji anajua ni mtu au kitu gani kinachokusudiwa.
  indefinite-new: $1 hutambulisha mtu au kitu ambacho msikilizaji hajakijua bado.
  definite-ending: Kiambishi tamati, si neno tofauti, ndicho huonyesha kwamba kitu ni mahususi na kinajulikana.
  definite-for-general: Nomino inayotaja aina nzima ya vitu, au dhana kwa jumla, huchukua umbo la kitu kinachojulikana.
  definite-repeated: Nomino ikiwa na alama ya kitu kinachojulikana, kivumishi chake pia hupata alama hiyo.
  no-article: Nomino haichukui kibainishi inapotaja cheo, dutu au aina badala ya kitu mahususi.
  partitive-amount: $1 huonyesha kiasi fulani cha kitu, si kitu chote.
  article-agrees: Kibainishi hubadilika ili kipatane na nomino yake.
  adjective-agrees: Kivumishi hubadilika ili kipatane na mtu au kitu kinachoelezwa.
  adjective-ending-after: Mwisho wa kivumishi hutegemea neno linalokitangulia, ambalo hapa ni $1.
  adjective-is-verb: Kivumishi chenyewe kinaweza kufanya kazi ya kitenzi, kwa hiyo hakihitaji kitenzi kishirikishi.
  word-agrees-with: Umbo la $1 hutegemea $2, na hubadilika kila neno hilo linapobadilika.
  noun-gender: "Jinsi ya $1 ni hii: $2. Maneno yanayoandamana na neno hilo lazima yapatane nalo."
  noun-class-agrees: Nomino $1 ina ngeli yake, na maneno yanayoirejelea huchukua kiambishi cha ngeli hiyo.
  things-plural-as-singular: Wingi ukitaja vitu badala ya watu, maneno yanayopatana nao hubaki katika umoja.
  plural-form: Vinavyokusudiwa ni zaidi ya kimoja, kwa hiyo neno huwa katika wingi.
  plural-with: $1 huonyesha wingi.
  word-never-changes: Katika matumizi haya, $1 hubaki na umbo moja, bila kupatana na maneno mengine.
  doubling: Kurudia neno kunaweza kuonyesha aina mbalimbali au marudio, au kuongeza au kupunguza uzito wa maana.
  singular-after-number: Namba au neno la kiasi tayari huonyesha idadi, kwa hiyo nomino hubaki katika umoja.
  number-takes-form: Pamoja na $1, kinachohesabiwa au kupimwa huchukua umbo liitwalo $2.
  dual-for-two: Watu wawili au vitu viwili vina umbo lake maalumu, tofauti na wingi.
  classifier-needed: Ili kuhesabu au kuonyesha kitu, ongeza neno la kuhesabia kama $1.
  classifier-for-noun: "Kila aina ya vitu ina neno lake la kuhesabia: $1 hutumika na $2."
  preposition-takes-case: Baada ya $1, nomino na maneno yake huchukua umbo liitwalo $2.
  postposition-takes-case: $1 hufuata nomino yake, na nomino hiyo huchukua umbo liitwalo $2.
  verb-takes-case: Mtu au kitu kinachokamilisha $1 huchukua umbo liitwalo $2. Jifunze vyote viwili pamoja.
  subject-case: Kiima huchukua umbo liitwalo $1, linaloonyesha kazi yake popote kilipo.
  object-case: Mtu au kitu kinachotendwa huchukua umbo liitwalo $1.
  receiver-case: Anayepewa, kuonyeshwa au kuambiwa kitu hutajwa kwa umbo liitwalo $1.
  owner-case: Mmiliki wa kitu hutajwa kwa umbo liitwalo $1.
  experiencer-case: Anayehisi, anayehitaji au aliye na kitu hutajwa kwa umbo liitwalo $1.
  complement-case: Kwa kitenzi hiki, neno linaloeleza mtu alivyo au anavyokuwa huchukua umbo liitwalo $1.
  location-case: Ili kueleza kitu kilipo au kinapotokea, tumia umbo liitwalo $1.
  destination-case: Ili kueleza mwendo unakoelekea, tumia umbo liitwalo $1.
  source-case: Ili kueleza kitu kinakoanzia au kinakotoka, tumia umbo liitwalo $1.
  means-case: Kifaa, usafiri au mtu unayetenda naye hutajwa kwa umbo liitwalo $1.
  time-case: Maneno ya wakati ya aina hii huchukua umbo liitwalo $1.
  negation-case: Katika sentensi kanushi, kinachokosekana au kukanushwa huchukua umbo liitwalo $1.
  address-form: Jina au cheo huchukua umbo maalumu unapomwita mtu au kusema naye.
  specific-object-marked: Yambwa hupata alama ikiwa ni mahususi, na hubaki bila alama ikiwa ni yoyote ile.
  animate-object: Yambwa ambayo ni mtu au mnyama huonyeshwa tofauti na yambwa ambayo ni kitu.
  whole-or-partial-object: Umbo la yambwa huonyesha kama tendo linaihusu yote, sehemu yake tu, au halijakamilika.
  ergative-doer: Kitenzi cha aina hii kikieleza tendo lililokamilika, mtenda hupata alama maalumu.
  topic-marker: $1 huonyesha mada ya sentensi. Maneno yaliyobaki husema jambo kuihusu.
  subject-marker: "$1 huonyesha kiima: anayetenda, aliyepo au anayeelezwa."
  object-marker: "$1 huonyesha yambwa: mtu au kitu kinachotendwa."
  receiver-marker: $1 huonyesha mtu anayepokea kitu au anayetendewa jambo.
  place-marker: $1 huonyesha mahali alipo mtu au kilipo kitu.
  action-place-marker: $1 huonyesha mahali tendo linapofanyika, si mahali kitu kilipo tu.
  destination-marker: $1 huonyesha mwendo unakoelekea.
  source-marker: $1 huonyesha kitu kinakoanzia au kinakotoka.
  time-marker: $1 huonyesha wakati jambo linapotokea.
  means-marker: $1 huonyesha kifaa, usafiri au njia inayotumika.
  position-noun: $1 hutaja upande au sehemu, na huungana na nomino kueleza hasa kitu kilipo.
  modifier-linker: $1 huunganisha maelezo na neno linaloelezwa.
  possession-with: $1 huunganisha mmiliki na anachomiliki.
  possessive-ending: Kiambishi tamati kwenye kitu kinachomilikiwa huonyesha ni cha nani.
  possessive-agrees: Kimilikishi hupatana na kitu kinachomilikiwa.
  own-possessive: Mmiliki akiwa ndiye kiima cha kishazi hichohicho, tumia $1.
  ezafe-link: Irabu unganishi kwenye nomino huiunganisha na sifa au mmiliki anayefuata.
  construct-state: Nomino mbili huungana, kitu kikitangulia mmiliki wake. Ya mwisho tu ndiyo inayoweza kuchukua kibainishi.
  pronoun-in-word: Hapa kiwakilishi kimo ndani ya neno jingine, badala ya kusimama peke yake.
  pronoun-repeats-noun: $1 hurejelea mtu au kitu kinachotajwa pia kwingine katika sentensi. Muundo huu hutumia vyote viwili.
  reflexive-verb: Katika maana hii, kitenzi huandamana na $1 ili kurejelea kiima.
  inclusive-we: "Maneno yote mawili hutaja kundi la msemaji: $1 humjumuisha msikilizaji, na $2 humwacha nje."
  verb-agrees: Kitenzi hubadilika ili kipatane na kiima chake.
  verb-agrees-gender: Umbo hili la kitenzi huonyesha pia jinsi ya kiima, kama kike au kiume.
  verb-agrees-with-object: Katika muundo huu, kitenzi hupatana na kinachotendwa, si mtenda.
  verb-form-after: Baada ya $1, kitenzi huchukua umbo liitwalo $2.
  verb-form-before: Kabla ya $1, kitenzi huchukua umbo liitwalo $2.
  plain-verb-with: Kitenzi kinachotumika na $1 hubaki katika umbo la msingi, bila nyongeza.
  one-verb-changes: Kitenzi kimoja tu katika kundi huonyesha nafsi na wakati. Kingine hakibadiliki.
  verb-linker: $1 huunganisha kitenzi na neno kinalolitegemea.
  auxiliary-forms-tense: Kitenzi kisaidizi $1 huungana na kitenzi kikuu kuunda umbo liitwalo $2.
  auxiliary-choice: "Kila kitenzi kina kisaidizi chake cha wakati uliopita: $1 huchukua $2."
  helper-carries-tense: Maswali na ukanushi huhitaji kitenzi kisaidizi $1, kinachoonyesha wakati badala ya kitenzi kikuu.
  negative-verb: "$1 ni kitenzi kanushi: hufanya kazi ya kitenzi na kukanusha kwa pamoja."
  negative-in-verb: Ukanushi umo ndani ya kitenzi, kwa hiyo neno tofauti halihitajiki.
  negative-concord: Kutumia $1 pekee hakutoshi kukanusha. Lazima kitenzi pia kikanushwe.
  single-negative: $1 tayari hukanusha kishazi, kwa hiyo kikanushi cha pili hakiongezwi.
  split-verb: $1 ni kitenzi kimoja chenye sehemu mbili, zinazoweza kutengana katika sentensi.
  light-verb: $1 huungana na neno jingine kuunda kitenzi kimoja. Neno hilo jingine ndilo hubeba maana.
  compound-verb-nuance: Baada ya kitenzi kingine, $1 hupoteza maana yake na kuonyesha ukamilifu, mwelekeo au anayenufaika.
  perfective-for-whole: Umbo hili la kitenzi huonyesha tendo moja zima lililokamilika.
  imperfective-for-ongoing: Umbo hili la kitenzi huonyesha tendo linaloendelea au kurudiwa, bila kuangalia mwisho wake.
  perfect-for-result: Umbo hili hueleza jambo ambalo limeshatokea na bado lina umuhimu sasa.
  present-for-habit: Umbo hili la kitenzi hueleza jambo la mazoea au ukweli wa jumla.
  present-for-future: Umbo la wakati uliopo hutumika kwa wakati ujao ikiwa maneno mengine yanaonyesha wakati wazi.
  present-for-continuing: Jambo lililoanza awali na bado linaendelea huchukua umbo la wakati uliopo.
  perfect-for-continuing: Jambo lililoanza awali na bado linaendelea huchukua hali timilifu, si wakati uliopo.
  tense-matches-time: Wakati wa kitenzi lazima ulingane na wakati unaoonyeshwa na maneno mengine ya sentensi.
  new-situation: "$1 huonyesha kwamba hali imebadilika: mambo sasa ni tofauti na awali."
  lasting-state: $1 huonyesha hali inayoendelea baada ya tendo lililoisababisha.
  subjunctive-for-unreal: Kitenzi huchukua umbo maalumu kwa jambo linalotakiwa, kutiliwa shaka au kuwaziwa, lisilo hakika.
  hearsay-form: Umbo hili la kitenzi huonyesha kwamba msemaji alisikia au alikisia, hakuona mwenyewe.
  linking-verb-form: Umbo $1 huunganisha tendo hili na kitenzi kinachofuata, ambacho huonyesha wakati wa yote mawili.
  motion-verb-kind: Vitenzi vya mwendo hutofautiana kwa njia ya usafiri, au kwa safari moja na nyingi. Safari hii inahitaji $1.
  actor-voice: Umbo hili la kitenzi humfanya mtenda kuwa kiini cha sentensi.
  object-voice: Umbo hili la kitenzi hufanya mtu au kitu kinachotendwa kuwa kiini cha sentensi.
  transitive-pair: $1 hutumika kwa jambo linalotokea lenyewe, na $2 kwa jambo linalosababishwa na mtu.
  be-for-identity: $1 hueleza mtu ni nani au kitu ni nini.
  be-for-state: $1 hueleza hali au mahali pa mtu au kitu, si utambulisho wake.
  animate-or-thing: Tumia $1 kwa viumbe hai na $2 kwa vitu.
  vowel-harmony: Irabu ya kiambishi au kijineno hubadilika ili ilingane na irabu zinazoitangulia.
  form-by-next-sound: Umbo $1 huchaguliwa kulingana na sauti ya kwanza ya neno linalofuata.
  form-by-previous-sound: Umbo $1 huchaguliwa kulingana na sauti inayolitangulia.
  stem-changes: $1 hubadilika ndani, si mwishoni tu, kwa hiyo jifunze maumbo yake moja moja.
  contraction: Maneno $1 na $2 yakikutana, huungana kuwa neno moja.
  polite-you: $1 hutumika kusema na mtu kwa heshima, kama mtu usiyemjua au aliyekuzidi umri.
  polite-ending: $1 huonyesha adabu kwa msikilizaji bila kubadilisha maana.
  honorific-form: $1 huonyesha heshima kwa mtu anayezungumziwa. Usitumie umbo hili kujihusu.
  humble-form: $1 hueleza upande wako kwa unyenyekevu, na hivyo kumheshimu mwenzako.
  kin-term-as-pronoun: Watu huitwa kwa neno linalolingana na umri na uhusiano wao, ambalo hapa ni $1.
  subject-in-verb: Umbo la kitenzi tayari huonyesha nafsi, kwa hiyo kiwakilishi huongezwa kwa msisitizo tu.
  left-unsaid: Mtu au kitu kinachoeleweka kutokana na muktadha hakitajwi.
  no-verb-be: Kitenzi kishirikishi hakihitajiki hapa. Kuziweka sehemu mbili pamoja kunatosha kuunda kauli.
  time-from-context: Kitenzi hakibadiliki kwa wakati. Maneno ya wakati au muktadha huonyesha tendo linatokea lini.
  impersonal-no-subject: Sentensi hii inaeleza hali isiyo na mtenda, kwa hiyo haina kiima.
  no-linker-needed: Vishazi hukaa pamoja bila kiunganishi. Mpangilio na maana huonyesha vinavyohusiana.
  verb-singular-before-subject: Kitenzi kinachotangulia kiima hubaki katika umoja, hata kama ni wengi. Hupatana kwa jinsi tu.
  number-opposite-gender: Namba tatu hadi kumi huchukua kiambishi cha kike kwa nomino ya kiume, na hukiacha kwa nomino ya kike.
  subjunctive-for-future: Baada ya $1, tukio ambalo halijatokea huchukua hali tegemezi, si wakati uliopo wala ujao.
  form-of-word: "Katika matumizi haya, $1 huchukua umbo maalumu: $2."
  person-ending-on: Hapa kiambishi kinachoonyesha nafsi huwekwa kwenye $1.
  subject-as-owner: Katika kishazi cha aina hii, kiima huonyeshwa kama mmiliki, na kitenzi huchukua kiambishi kimilikishi kinacholingana.
  neutral-degree-word: Kivumishi peke yake hudokeza ulinganisho. $1 hufanya kauli iwe ya kawaida, na maana yake si lazima iwe sana.
  sums-up-before-verb: $1 hujumuisha watu, vitu au hali zote zilizotajwa kabla, na hutangulia kitenzi.
  result-reachable: Kati ya tendo na matokeo yake, $1 huonyesha kama matokeo hayo yanaweza kufikiwa.
  verb-partner-position: Kiambishi au neno linaloungana na kitenzi kwa kawaida hukaa kabla yake. Ukanushi, neno lenye mkazo au amri hulihamishia baada yake.
  verb-marks-definite-object: "Kitenzi kina aina mbili za viambishi tamati: moja kwa yambwa inayojulikana, na nyingine kwa yambwa nyinginezo au pasipo yambwa."
  word-needed: Muundo huu haukamiliki bila $1.
  word-not-needed: Maneno mengine yanatosha, kwa hiyo hakuna haja ya $1.
  fixed-pair: "$1 na $2 hutumika pamoja: ukitumia neno moja, unahitaji na jingine."
  fixed-expression: $1 ni usemi maalumu. Jifunze usemi huu kama ulivyo, bila kubadilisha maneno wala mpangilio wake.
  verb-takes-preposition: $1 huunganishwa na kijalizo chake kwa $2. Jifunze maneno hayo pamoja.
  verb-takes-direct-object: $1 huchukua yambwa moja kwa moja, bila kihusishi katikati.
  word-for-this-sense: Maana hii inahitaji $1. Neno linalokaribiana nalo, $2, hutumika katika hali nyingine.
  form-needed: Muundo huu unahitaji umbo liitwalo $1.
  form-matches-speaker: Neno hili hutegemea anayesema, kwa mfano kama ni mwanamume au mwanamke.
  form-matches-listener: "Umbo lazima lilingane na unaosema nao: jinsia yao, idadi yao na jinsi mnavyofahamiana."
  negation-with: $1 hukanusha sentensi ya aina hii.
  negation-around-verb: "Ukanushi una sehemu mbili: $1 huja kabla ya kitenzi, na $2 baada yake."
  question-with: Kuongeza $1 hugeuza taarifa kuwa swali linalojibiwa kwa ndiyo au hapana.
  question-by-intonation: Swali linaweza kubaki na mpangilio wa taarifa. Hutambulika kwa kiimbo au alama ya kuuliza tu.
  question-by-alternatives: Uliza kwa kuweka umbo yakinishi na umbo kanushi pamoja, kama katika $1.
  have-with: "$1 hueleza kwamba mtu ana kitu: mmiliki ni kiima, na kitu ni yambwa."
  have-as-existence: Ili kueleza umiliki, sema kwamba kitu kipo kwa mmiliki wake, ukitumia $1.
  existence-with: $1 hueleza kwamba kitu kipo, au kiko mahali fulani.
  absence-with: $1 hueleza kwamba kitu hakipo, au kwamba mtu hana kitu hicho.
  like-with: Ukitumia $1, anayependa ni kiima, na anachopenda ni yambwa.
  liked-thing-is-subject: Ukitumia $1, kiima ni kitu kinachopendwa au kutakiwa, si mtu mwenye hisia hiyo.
  want-with: $1 hueleza anachotaka mtu kupata au kufanya.
  command-form: Ili kumwagiza mtu, tumia umbo la amri la kitenzi. Si lazima kumtaja msikilizaji.
  negative-command-with: Ili kumwambia mtu asifanye jambo, tumia $1.
  suggestion-with: $1 hupendekeza kufanya jambo pamoja.
  ability-with: $1 hueleza kwamba mtu anaweza kufanya jambo.
  skill-or-possibility: $1 hutumika kwa ujuzi uliojifunza, na $2 kwa jambo ambalo hali inaruhusu.
  past-with: $1 huonyesha kwamba tendo limeshatokea.
  past-negation-with: Ili kusema kwamba jambo halikutokea, tumia $1.
  future-with: $1 huonyesha kwamba tendo litatokea baadaye.
  plan-with: $1 huonyesha tendo ambalo mtu anakusudia kufanya.
  progressive-with: $1 huonyesha kwamba tendo linaendelea katika wakati unaozungumziwa.
  simple-form-for-progress: Umbo la kawaida la kitenzi hueleza pia tendo linaloendelea. Neno la wakati linaweza kuliweka hilo wazi.
  adverb-with: $1 hugeuza sifa kuwa namna ya kufanya jambo.
  comparative-with: $1 huonyesha kwamba kitu kimoja kinazidi kingine kwa sifa fulani.
  than-with: $1 huonyesha kitu unacholinganisha nacho.
  superlative-with: $1 huonyesha kinachozidi vyote kwa sifa fulani.
  equality-with: $1 hueleza kwamba watu wawili au vitu viwili vina sifa fulani kwa kiwango sawa.
  necessity-with: $1 hueleza kwamba jambo lazima lifanyike.
  advice-with: $1 huonyesha tendo kama ushauri, si wajibu.
  reason-with: $1 huonyesha sababu. Sehemu nyingine hutaja jambo linaloelezwa na sababu hiyo.
  contrast-with: $1 huunganisha mawazo mawili, la pili likiwa kinyume na linalotarajiwa kutokana na la kwanza.
  consequence-with: $1 huunganisha jambo na matokeo yake.
  request-with: $1 hugeuza amri kuwa ombi la adabu.
  experience-with: $1 hueleza kama jambo limewahi kutokea katika maisha ya mtu.
  already-with: $1 hueleza kwamba jambo limeshatokea, pengine mapema kuliko ilivyotarajiwa.
  still-with: $1 hueleza kwamba hali inaendelea bila kubadilika.
  not-yet-with: $1 hutumika kwa jambo ambalo halijatokea lakini bado linatarajiwa.
  that-clause-with: $1 hufanya kauli nzima kuwa jambo ambalo mtu anasema, anafikiri au anajua.
  when-with: $1 huonyesha kwamba tukio moja ndio wakati wa tukio jingine.
  relative-with: $1 huunganisha kishazi cha maelezo na nomino, na husaidia kuitambulisha.
  relative-word-form: Kirejeshi hupatana na nomino inayoelezwa, lakini uhusika wake hutegemea kazi yake katika kishazi chake.
  relative-by-verb-form: Umbo la kitenzi $1 huwezesha kishazi kizima kueleza nomino, bila neno tofauti la kuunganisha.
  relative-correlative: $1 huanza kishazi cha maelezo, na $2 hukirejelea katika kishazi kikuu.
  condition-with: $1 huonyesha sharti linaloweza kutimia. Kishazi kingine hutaja matokeo.
  unless-with: $1 huonyesha hali pekee ambayo ingezuia kauli kuu kutimia.
  as-long-as-with: $1 hueleza kwamba jambo moja linadumu maadamu jingine linadumu.
  background-and-event: $1 huonyesha kilichokuwa kikiendelea, na $2 tukio lililotokea wakati huo.
  before-with: "$1 huonyesha tendo la baadaye: tukio kuu hutokea kabla yake."
  after-with: $1 huonyesha tendo linalokamilika kwanza. Tukio kuu hutokea baada yake.
  purpose-with: "$1 huonyesha kusudi la tendo: lengo ambalo mtu anatumaini kufikia."
  purpose-for-other-with: "$1 huonyesha lengo lenye kiima chake: mtu hutenda ili jambo jingine litokee."
  reported-tense-shifts: Unaporipoti yaliyosemwa awali, wakati wa kitenzi hurudi nyuma hatua moja.
  reported-tense-stays: Maneno yanayoripotiwa hubaki katika wakati aliotumia msemaji.
  indirect-question-with: $1 huonyesha swali lililo ndani ya sentensi nyingine.
  indirect-question-order: Swali lililo ndani ya sentensi nyingine hupangwa kama kishazi tegemezi, si kama swali la moja kwa moja.
  ask-someone-with: $1 huonyesha tendo ambalo mtu mwingine anaombwa au kuagizwa kufanya.
  duration-with: $1 huonyesha muda ambao jambo linachukua.
  since-with: $1 huonyesha muda tangu jambo lilipoanza hadi sasa.
  past-habit-with: $1 hueleza mazoea ya zamani, ambayo pengine hayapo tena.
  start-stop-with: $1 huandamana na tendo kueleza kwamba linaanza, linaendelea au linakoma.
  become-with: $1 huonyesha kuingia katika hali mpya.
  passive-with: Ukitumia $1, sentensi huhusu anachotendwa mtu au kitu. Si lazima mtenda atajwe.
  agent-with: $1 huonyesha mtenda pale sentensi inapomhusu mtendwa.
  people-in-general-with: $1 hueleza wanachofanya watu kwa jumla, bila kumtaja yeyote.
  possibility-with: $1 huonyesha kwamba jambo linawezekana, lakini si hakika.
  deduction-with: $1 huonyesha hitimisho ambalo msemaji analifikia kutokana na ushahidi.
  seeming-with: $1 hueleza jambo linavyoonekana, bila kudai kwamba ni kweli.
  too-much-with: $1 hueleza kwamba kitu kimezidi kiasi kinachofaa.
  enough-with: $1 hueleza kwamba kitu kimefikia kiasi kinachohitajika.
  although-with: $1 hukubali ukweli fulani, huku kauli kuu ikibaki palepale.
  unreal-condition-with: $1 huonyesha sharti la kuwazia tu, si hali halisi.
  unreal-result-with: $1 huonyesha ambacho kingetokea kama mambo yangekuwa tofauti.
  past-form-for-unreal: Hapa umbo la wakati uliopita huonyesha jambo lisilo halisi, si jambo lililopita.
  wish-with: $1 huonyesha kutamani mambo yawe tofauti na yalivyo.
  unreal-past-with: $1 huwazia jambo la zamani ambalo halikutokea na haliwezi kubadilishwa tena.
  should-have-with: $1 hueleza ambacho kingefaa kufanyika, na hudokeza kwamba haikuwa hivyo.
  have-done-with: $1 huonyesha kwamba mhusika anaagiza kazi, na mtu mwingine ndiye anayeifanya.
  causative-with: $1 huonyesha kwamba mtu au kitu kinasababisha kingine kitende.
  permission-with: $1 huonyesha kwamba mtu anaruhusiwa kufanya jambo.
  degree-result-with: $1 huunganisha kiwango kikubwa cha jambo na matokeo yake.
  the-more-with: $1 huonyesha badiliko moja, na $2 badiliko jingine linaloenda sambamba nalo.
  in-step-with: $1 huonyesha kwamba jambo moja linabadilika sambamba na jingine.
  earlier-past-with: $1 huonyesha kwamba jambo lilikuwa limeshatokea kabla ya wakati mwingine uliopita.
  as-soon-as-with: $1 huonyesha kwamba tukio moja linafuata jingine papo hapo.
  until-with: $1 huonyesha kikomo cha jambo linaloendelea.
  empty-negative: Pamoja na $1, kitenzi huchukua kikanushi ambacho ni sehemu ya muundo tu na hakikanushi chochote.
  not-only-with: $1 huonyesha kwamba jambo la kwanza si pekee, na $2 huongeza jingine.
  either-or-with: $1 hutaja machaguo, ambayo mojawapo ndilo litakalotimia.
  neither-nor-with: $1 hukanusha kila moja ya mambo yanayotajwa.
  whose-with: $1 hueleza mtu au kitu kupitia kitu chake.
  where-clause-with: $1 hueleza mahali kupitia kinachotokea hapo.
  extra-information: Sehemu hii huongeza habari ya ziada. Haihitajiki ili kujua mtu au kitu kinachokusudiwa.
  instead-with: $1 huonyesha kinachoachwa ili kingine kichukue nafasi yake.
  without-doing-with: $1 huonyesha tendo lisilofanyika wakati tendo kuu linafanyika.
  preference-with: $1 hulinganisha machaguo mawili na kuonyesha linalopendelewa.
  hearsay-with: $1 huripoti yanayosemwa au kuaminiwa, bila kuyathibitisha.
  demand-takes-form: Jambo linalopendekezwa au kudaiwa halijatokea, kwa hiyo kitenzi chake huchukua umbo liitwalo $1.
  whereas-with: $1 huweka mambo mawili sambamba ili kuonyesha tofauti yake.
  despite-with: $1 huonyesha kikwazo kisichobadilisha matokeo.
  even-if-with: $1 huwazia hali fulani na kueleza kwamba matokeo hayangebadilika.
  single-out-with: "$1 husisitiza sehemu moja ya sentensi: hii hasa, wala si nyingine."
  lead-up-with: Sehemu yenye $1 hujenga matarajio, na sehemu iliyobaki hutaja jambo kuu.
  no-matter-with: "$1 huacha kiwango au chaguo wazi: matokeo ni yaleyale katika kila hali."
  whether-or-not-with: $1 hujumuisha hali zote mbili na kueleza kwamba hakuna inayobadilisha matokeo.
  mixed-condition: Sharti huwazia hali tofauti ya zamani, na matokeo hueleza jinsi mambo yangekuwa sasa.
  past-deduction-with: $1 hukisia kilichotokea awali kutokana na yanayojulikana sasa.
  accompanying-with: $1 huonyesha tendo au hali inayoendelea sambamba na tendo kuu.
  shared-subject: Kishazi hiki kifupi hakina kiima chake. Hutumia kiima cha kitenzi kikuu.
  action-as-noun-with: $1 hufanya tendo kuwa nomino, ili liweze kuwa kiima au yambwa.
  formal-link-with: $1 ni njia rasmi ya kutaja msingi wa kauli au jambo linalohusika.
  tendency-with: $1 hueleza kwamba jambo hutokea mara nyingi, bila kudai kwamba hutokea daima.
  partial-denial-with: $1 hukanusha sehemu tu ya dai, au tafsiri yake moja. Yaliyobaki yanaweza kuwa kweli.
  provided-with: "$1 huweka sharti: makubaliano yanasimama tu likitimizwa."
  in-case-with: $1 huonyesha jambo linaloweza kutokea na linalostahili tahadhari.
  otherwise-with: $1 hutaja kitakachotokea ikiwa lililosemwa halitafanyika.
  only-after-with: $1 husisitiza kwamba jambo linatokea wakati huo, wala si kabla.
  as-if-with: $1 hulinganisha hali iliyopo na hali ya kuwazia tu.
  just-as-with: "$1 hufananisha: lililo kweli katika hali moja ni kweli pia katika nyingine."
  let-alone-with: "$1 huunganisha mambo mawili: ikiwa hata moja lina shaka, jingine haliwezekani kabisa."
  far-from-with: $1 hukataa maelezo fulani na kudokeza kwamba kinyume chake ndicho kinachokaribia ukweli.
  not-so-much-with: $1 hupima maelezo mawili na kuchagua yaliyo sahihi zaidi.
  double-negative: Hapa vikanushi viwili vinafutana na kuleta kauli yakinishi yenye tahadhari au msisitizo.
  understatement-with: $1 hupunguza uzito wa maneno na kumwachia msikilizaji aelewe jambo zito zaidi.
  rhetorical-question: Hili ni swali la balagha. Halitarajii jibu, bali linadokeza kwamba jibu liko wazi.
  parallel-halves: Sehemu zote mbili zina muundo mmoja, kwa hiyo maneno yanayotofautiana hujitokeza.
  formal-duty-with: Katika maandishi rasmi, $1 hueleza wajibu wa mtu.
  formal-right-with: Katika maandishi rasmi, $1 hueleza haki ya mtu.
  remote-condition-with: $1 hutaja kwa njia rasmi hali isiyotarajiwa lakini inayowezekana.
  extent-with: $1 hueleza jambo ni kweli kwa kiasi gani, si kama ni kweli au la.
  deny-inference-with: $1 hukubali ukweli fulani lakini hukataa hitimisho ambalo mtu angeweza kulifikia.
  soften-with: $1 hupunguza makali ya kauli na kuacha nafasi kwa maoni ya mwenzako.
  tactful-refusal-with: $1 huonyesha kukataa kwa masikitiko au kwa sababu ya hali, si kwa kutotaka.
  literary-form: $1 hutumika katika lugha rasmi au ya fasihi. Mazungumzo ya kawaida hutumia umbo rahisi zaidi.
  foreshadow-with: $1 hutazama mbele kutoka wakati uliopita, kwenye yaliyokuwa hayajatokea.
  nested-clauses: Kishazi kimoja kimo ndani ya kingine. Kila kimoja hubaki na mpangilio wake na huwa sehemu moja ya kile kikubwa.
  were-it-not-with: $1 huwazia kukosekana kwa kitu kimoja, ili kuonyesha kwamba ndicho kilicholeta tofauti.
  on-the-verge-with: $1 huonyesha wakati ambapo jambo linakaribia kabisa kutokea.
  nearly-with: $1 hueleza kwamba jambo lilikaribia kutokea lakini halikutokea.
  repeat-left-out: Maneno ambayo yangerudiwa tu huachwa. Msikilizaji huyaelewa kutokana na sehemu nyingine.
  stand-in-word: $1 husimama badala ya maneno yaliyokwisha kusemwa, ili yasirudiwe.
  former-latter-with: $1 hurejelea cha kwanza kati ya vitu viwili vilivyotajwa, na $2 cha pili.
  respectively-with: "$1 huoanisha orodha mbili kwa mpangilio: cha kwanza na cha kwanza, cha pili na cha pili."
  concede-return-with: $1 hukubali hoja, na $2 hurudi kwenye anachotaka hasa kusema msemaji.
  all-the-more-with: $1 hueleza kwamba sababu fulani inalipa jambo uzito zaidi kuliko kawaida.
