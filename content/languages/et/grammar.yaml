labels:
  DEFINITE: määrav
  INDEFINITE: umbmäärane
  SINGULAR: ainsus
  PLURAL: mitmus
  DUAL: kaksus
  MASCULINE: meessugu
  FEMININE: naissugu
  NEUTER: kesksugu
  COMMON_GENDER: ühissugu
  ANIMATE: elus
  INANIMATE: eluta
  NOUN_CLASS: nimisõnaklass
  CLASSIFIER: loendussõna
  FIRST_PERSON: esimene isik
  SECOND_PERSON: teine isik
  THIRD_PERSON: kolmas isik
  INCLUSIVE: koos kuulajaga
  EXCLUSIVE: ilma kuulajata
  SUBJECT: alus
  OBJECT: sihitis
  TOPIC: teema
  FOCUS: fookus
  EMPHASIS: rõhutus
  CONTRAST: vastandus
  NOMINATIVE: nimetav
  ACCUSATIVE: akusatiiv
  GENITIVE: omastav
  DATIVE: daativ
  INSTRUMENTAL: instrumentaal
  LOCATIVE: lokatiiv
  PREPOSITIONAL: eessõnakääne
  ABLATIVE: alaltütlev
  VOCATIVE: üttevorm
  PARTITIVE: osastav
  ERGATIVE: tegija vorm
  OBLIQUE: kaudkääne
  COMITATIVE: kaasaütlev
  ABESSIVE: ilmaütlev
  INESSIVE: seesütlev
  ELATIVE: seestütlev
  ILLATIVE: sisseütlev
  ADESSIVE: alalütlev
  ALLATIVE: alaleütlev
  SUPERESSIVE: peal
  SUBLATIVE: peale
  DELATIVE: pealt, kohta
  ESSIVE: olev
  TRANSLATIVE: saav
  TERMINATIVE: rajav
  POSSESSIVE: kuuluvus
  CONSTRUCT: nimisõna seosvorm
  EZAFE: sidevokaal
  PRESENT: olevik
  PAST: minevik
  FUTURE: tulevik
  PERFECT: täisminevik
  PAST_PERFECT: enneminevik
  IMPERFECT: kestev minevik
  AORIST: lihtminevik
  PROGRESSIVE: parajasti toimuv
  HABITUAL: harjumuspärane
  PERFECTIVE: lõpetatud
  IMPERFECTIVE: kestev või korduv
  EXPERIENTIAL: varasem kogemus
  RESULTATIVE: tulemus
  DURATIVE: kestev seisund
  CHANGE_OF_STATE: uus olukord
  DIRECTIONAL: suund
  INDICATIVE: kindel kõneviis
  SUBJUNCTIVE: konjunktiiv
  CONDITIONAL: tingiv kõneviis
  IMPERATIVE: käskiv kõneviis
  JUSSIVE: jussiiv
  OPTATIVE: soov
  VOLITIONAL: kavatsus
  NECESSITATIVE: vajadus
  POTENTIAL: suutlikkus
  EVIDENTIAL: kuuldud või järeldatud
  PRESUMPTIVE: oletus
  INFINITIVE: tegevusnimi
  SUPINE: supiin
  STEM: tüvi
  PARTICIPLE: kesksõna
  GERUND: gerundium
  CONVERB: siduv tegusõnavorm
  VERBAL_NOUN: teonimi
  ATTRIBUTIVE: täiendivorm
  ADVERBIAL: määrsõnavorm
  PASSIVE: passiiv
  CAUSATIVE: põhjustamine
  REFLEXIVE: enesekohane
  RECIPROCAL: vastastikune
  APPLICATIVE: kellegi heaks
  ACTOR_VOICE: tegija fookuses
  OBJECT_VOICE: sihitis fookuses
  LOCATIVE_VOICE: siht fookuses
  COMPARATIVE: keskvõrre
  SUPERLATIVE: ülivõrre
  FAMILIAR: tuttavlik
  POLITE: viisakas
  HONORIFIC: aupaklik
  HUMBLE: tagasihoidlik
  SOFTENER: pehmendav sõna
  QUESTION: küsimus
  RELATIVE: kes, mis
  LINKER: siduv sõna
  QUOTATIVE: tsitaadi märgis
  NOMINALIZER: teeb nimisõnaks
  NEGATIVE: eitus
  AUXILIARY: abitegusõna
  COPULA: olema
  PLACEHOLDER: kohatäide
  IMPERSONAL: umbisikuline
  PARTICLE: partikkel
  PART: teine osa

notes:
  subject-first: Alus on tavaliselt lause alguses, nii teab kuulaja kohe, kellest või millest on jutt.
  subject-before-verb: Alus on öeldise ees. Kõigepealt öeldakse, kes või mis, ja siis, mida ta teeb.
  subject-after-verb-second: Kui lause algab millegi muuga, jääb öeldis ikka teisele kohale ja alus liigub selle järele.
  subject-after-verb: Enne tuleb öeldis ja sellele järgnev alus ütleb, kellest või millest on jutt.
  subject-after-verb-in-question: Küsimuses liigub alus tegusõna järele, abitegusõna olemasolul selle järele.
  subject-before-complement: Kõigepealt nimeta isik või asi, siis ütle, kes, mis või milline ta on.
  subject-after-complement: Enne tuleb kirjeldus ja siis isik või asi, kelle või mille kohta see käib.
  new-subject-last: Alus, mis on kuulajale uus, jäetakse lause lõppu.
  existing-thing-after-verb: Et öelda, et kuskil on midagi, ütle enne tegusõna ja nimeta siis asi ise.
  placeholder-subject: $1 täidab tegusõna kõrval aluse kohta, kuid ise midagi ei tähista.
  verb-after-subject: Öeldis järgneb alusele. Ütle, kes või mis, ja siis, mida ta teeb või mis ta on.
  verb-second: Pealauses on öeldis teisel kohal, ükskõik millega lause algab.
  verb-last: Öeldis lõpetab lause. Kes, mida, kus ja millal – kõik see öeldakse enne.
  verb-last-after: Kui osalause alguses on $1, jääb öeldis selle lõppu.
  verb-last-in-subclause: Kõrvallauses läheb öeldis lõppu.
  verb-first: Lause algab tavaliselt öeldisega. Enne öeldakse, mis toimub, ja siis, kes selles osaleb.
  verb-first-no-subject: Alust siin välja ei öelda, seega võib lause alata kohe öeldisega.
  verb-first-after-clause: Esimese koha täidab kõrvallause, seega tuleb pealause öeldis kohe selle järel.
  verb-first-in-question: Tegusõna lause alguses näitab, et küsimusele saab vastata jah või ei.
  verb-first-in-command: Käsk algab tegusõnaga, nii kuuleb kuulaja kohe, mida teha.
  verb-after-question-word: Kõigepealt tuleb küsisõna ja kohe selle järel öeldis.
  verb-after-opener: Lause algus annab lähtekoha ja sellele järgnev öeldis ütleb, mis toimub.
  verb-after-linker: Osalause algab sidesõnaga ja öeldis järgneb nagu tavalises väitlauses.
  verb-before-object: Enne tuleb tegusõna, siis sõnad, mis selle tähendust täiendavad.
  verb-after-object: Tegusõna tähendust täiendavad sõnad tulevad enne ja tegusõna nende järel.
  verb-before-clause: Enne tuleb tegusõna, mis juhatab sisse mõtet lõpetava osalause.
  verb-before-new-subject: Kui lause tutvustab kedagi või midagi uut, tuleb tegusõna enne ja juhatab selle sisse.
  verb-before-subject-after: Kui lause alguses on $1, liigub öeldis aluse ette.
  verb-first-in-condition: Tegusõna osalause alguses näitab tingimust ja sidesõna pole vaja.
  verb-after-experiencer: Enne tuleb see, kes midagi tunneb või vajab või kellel midagi on, ja siis tegusõna.
  second-verb-last: Eespool on ainult öeldise esimene osa. Ülejäänu läheb lause lõppu.
  second-verb-follows: Esimene tegusõna on ees ja selle tähendust täiendav osa tuleb hiljem.
  helper-before-verb: Abitegusõna on põhitegusõna ees.
  helper-after-verb: Enne nimetatakse tegevus. Abitegusõna järgneb ja lisab aja, suutlikkuse, vajaduse või suhtumise.
  main-verb-before-helper: Põhitegusõna on abitegusõna ees.
  verbs-together: Öeldise osad on kõrvuti ja moodustavad ühe terviku.
  verbs-in-time-order: Järjestikused tegusõnad järgivad sündmuste käiku. Mis juhtub enne, see öeldakse enne.
  result-after-verb: Enne tuleb tegevus ja siis sõna, mis näitab selle tulemust või suunda.
  object-after-verb: Sihitis järgneb öeldisele. Enne tuleb tegevus, siis see, kellele või millele tegevus on suunatud.
  object-before-verb: Sihitis on öeldise ees. Enne tuleb see, kellele või millele tegevus on suunatud, siis tegevus ise.
  object-between-verbs: Öeldise kaks osa moodustavad raami ja sihitis jääb selle sisse.
  object-after-subject: Tegijat nimetatakse tavaliselt enne seda, kellele või millele tegevus on suunatud.
  object-after-receiver: Kõigepealt ütle, kes saab, ja siis, mida ta saab.
  object-before-receiver: Kõigepealt nimeta antav asi, siis see, kellele või millele see läheb.
  object-before-verb-with: $1 toob sihitise tegusõna ette ja tegusõna ütleb seejärel, mida sellega tehakse.
  receiver-before-object: Saajat nimetatakse enne seda, mida antakse, näidatakse või öeldakse.
  receiver-after-object: Kõigepealt nimeta asi, siis see, kellele see läheb.
  receiver-after-verb: See, kellele tegevus on määratud, tuleb tegusõna järel.
  receiver-before-verb: Seda, kellele tegevus on määratud, nimetatakse enne tegusõna.
  pronoun-before-verb: Lühike rõhutu asesõna läheb tegusõna ette ka seal, kus nimisõna oleks selle järel.
  pronoun-attached-after-verb: Selle tegusõnavormi puhul järgneb lühike asesõna tegusõnale ja liitub sellega.
  pronoun-early: Lühike asesõna viitab millelegi teadaolevale, seepärast tuleb see varakult, enne uut teavet.
  clitic-second: Lühikesed rõhutud sõnad ei saa lauset alustada. Nende koht on kohe esimese sõna või fraasi järel.
  clitic-cluster: Lühikesed rõhutud sõnad toetuvad eelnevale sõnale ja on kindlas järjekorras.
  complement-after-verb: See, kes või milline keegi on või kelleks ta saab, tuleb tegusõna järel.
  complement-before-verb: See, kes või milline keegi on või kelleks ta saab, öeldakse enne tegusõna.
  complement-after-subject: Kirjeldus järgneb isikule või asjale, kelle või mille kohta see käib.
  complement-first: Lause algab kirjeldusega, sest see on kõneleja põhisõnum.
  complement-after-object: Kõigepealt nimeta sihitis, siis ütle, mis see on, milleks see saab või kuidas seda nimetatakse.
  topic-first: Lause nimetab kõigepealt teema ja ütleb siis selle kohta midagi.
  topic-before-comment: Teema tuleb enne seda, mida selle kohta öeldakse, ka siis, kui lause algab muude sõnadega.
  subject-after-topic: Teema loob raami ja alus ütleb seejärel, kes või mis on selles raamis oluline.
  focus-before-verb: Vahetult tegusõna ees on uus või kõige olulisem teave.
  verb-after-focus: Tegusõna tuleb kohe nende sõnade järel, millel on lauserõhk.
  focus-last: Teadaolev tuleb enne ning uus või oluline jäetakse lõppu.
  emphasis-first: Fraasi toomine lause algusesse rõhutab seda või vastandab selle millelegi muule.
  experiencer-first: See, kes midagi tunneb või vajab või kellel midagi on, tuleb esimesena, kuigi ta ei ole lause alus.
  experiencer-before-verb: Asjaosalist nimetatakse enne sõna, mis ütleb, mida ta tunneb või vajab või mis tal on.
  experiencer-after-verb: Enne tuleb tunne, vajadus või seisund, siis inimene, keda see puudutab.
  thing-after-experiencer: Enne nimetatakse inimest ja siis seda, mis tal on, mis talle meeldib või mida ta vajab.
  doer-after-verb: Tegija järgneb tegusõnale ka siis, kui lause räägib millestki muust.
  doer-before-verb: Tegija on tegusõna ees ka siis, kui ta ei ole lause alus.
  time-first: Lause võib alata ajamäärusega, mis loob tausta kõigele järgnevale.
  time-before-verb: Kõigepealt nimeta aeg, siis ütle, mis toimub või kuidas lood on.
  time-after-verb: Ajamäärus järgneb tegusõnale, kui seda pole tausta loomiseks ettepoole toodud.
  time-after-subject: Ajamäärus tuleb varakult, kohe selle järel, kellest või millest lause räägib.
  time-before-place: Kui lauses on nii aeg kui ka koht, tuleb aeg tavaliselt enne.
  frequency-before-verb: Lühikesed sõnad, mis näitavad, kui tihti või kas juba, käivad põhitegusõna ette.
  frequency-after-verb: Lühikesed sõnad, mis näitavad, kui tihti või kas juba, järgnevad tegusõna pöördelisele vormile.
  duration-after-verb: See, kui kaua või mitu korda midagi toimub, öeldakse tegusõna järel.
  place-first: Lause võib alata kohaga, mis loob tausta sellele, mis seal on või toimub.
  place-after-verb: Enne tuleb tegusõna ja sellele järgnev kohamäärus ütleb, kus, kuhu või kust.
  place-before-verb: Kus, kuhu või kust – see öeldakse enne tegusõna.
  place-before-time: Koht tuleb tavaliselt enne aega – kõigepealt kus, siis millal.
  place-after-subject: Kõigepealt nimeta isik või asi, siis ütle, kus.
  destination-after-verb: Koht, kuhu keegi või miski jõuab, järgneb tegusõnale kui tegevuse tulemus.
  manner-after-verb: Kõigepealt nimeta tegevus, siis lisa, kuidas, miks, kui palju või kellega.
  manner-before-verb: Kuidas, miks, kui palju või kellega – see öeldakse enne tegusõna.
  manner-after-object: Tegusõna ja sihitis jäävad kokku ning asjaolud tulevad nende järel.
  manner-after-subject: Kui tegusõna on ära jäetud, järgneb viisimäärus kohe alusele.
  manner-first: Lause võib alata põhjuse või asjaoluga, mis on järgneva taustaks.
  detail-before-description: Kirjeldust täpsustavad või selle määra näitavad sõnad on selle ees.
  detail-after-description: Enne tuleb kirjeldus, siis sõnad, mis seda täpsustavad või selle määra näitavad.
  detail-between-verbs: Tegevuse üksikasjad jäävad öeldise kahe osa vahele.
  coverb-before-verb: Fraas sõnaga $1 loob tausta, seepärast on see põhitegevuse või kirjelduse ees.
  standard-before-adjective: Kõigepealt nimeta see, millega võrdled, siis võrreldav omadus.
  standard-after-adjective: Kõigepealt nimeta omadus, siis see, millega võrdled.
  comparison-first: Kui kaks asja muutuvad koos, algab kumbki lausepool sõnadega, mis näitavad kasvu või kahanemist.
  long-phrase-last: Pikk fraas või lisamärkus võib jääda lõppu, nii püsib lause tuum koos.
  question-word-first: Küsisõna on lause alguses, nii teab kuulaja kohe, mida küsitakse.
  question-word-in-place: Küsisõna ei liigu lause algusesse. See on seal, kus oleks vastus.
  question-word-before-verb: Küsisõna on vahetult tegusõna ees, kuhu langeb lauserõhk.
  question-particle-first: $1 alustab lauset ja muudab selle küsimuseks.
  question-particle-last: $1 lause lõpus näitab küsimust. Muude sõnade järjekord ei muutu.
  question-particle-after-focus: $1 teeb lausest küsimuse ja tuleb kohe selle sõna järel, mille kohta küsitakse.
  negation-before-verb: Eitussõna on eitatava tegusõna ees.
  negation-after-verb: Eitussõna tuleb tegusõna pöördelise vormi järel.
  negation-before-verb-in-subclause: Kõrvallauses läheb eitussõna tegusõna ette.
  negation-before-denied: Eitussõna on vahetult selle osa ees, mida eitatakse.
  negation-after-denied: Kõigepealt nimeta asi või omadus, siis lisa eitussõna.
  negation-first: Eitussõna alustab lauset ja eitab järgnevat.
  negation-last: Eitussõna on lõpus ja eitab seda, mis enne öeldi.
  verb-after-negation: Enne tuleb eitussõna ja selle järel eitatav tegusõna.
  adverb-before-verb: Lühike sõna, mis väidet piirab või sellele varjundi annab, käib tegevuse või kirjelduse ette.
  adverb-after-verb: Lühike sõna, mis väidet piirab või sellele varjundi annab, järgneb tegusõna pöördelisele vormile.
  comment-first: Sõna, mis näitab kõneleja suhtumist kogu väitesse, võib olla lause alguses.
  particle-first: $1 alustab lauset ja annab märku, mis laadi sõnum järgneb.
  particle-second: $1 ei saa lauset alustada. See järgneb esimesele sõnale või fraasile.
  particle-last: $1 on lause lõpus ja annab varjundi kõigele eelnevale.
  particle-before-focus: $1 on vahetult nende sõnade ees, mida see esile tõstab. Teises kohas annab see teise tähenduse.
  particle-after-focus: $1 on vahetult nende sõnade järel, mida see esile tõstab. Teises kohas annab see teise tähenduse.
  marker-before-verb: $1 käib tegusõna ette ja näitab, millal tegevus toimub või kui kaugel sellega ollakse.
  marker-after-verb: $1 järgneb tegusõnale ja näitab, kas tegevus on lõppenud, käib või on alles ees.
  response-first: Tervitus, reaktsioon või lühivastus tuleb kõige ees ega kuulu järgnevasse lausesse.
  address-first: Kuulaja nimi lause ees püüab tema tähelepanu. Nimi ise lausesse ei kuulu.
  address-last: Kuulaja nime võib lisada lõppu, kui sõnum on öeldud.
  courtesy-before-verb: Viisakussõna on tegusõna ees ja pehmendab palvet algusest peale.
  courtesy-last: Viisakussõna lõpus teeb kogu lause viisakaks.
  tag-last: Lõppu lisatud lühike küsimus kutsub kuulajat nõustuma.
  aside-after-phrase: Vahemärkus järgneb sõnadele, mille kohta see käib. Lause oleks terviklik ka ilma selleta.
  fragment-alone: Lühivastuseks või hüüatuseks pole täislauset vaja. Ülejäänu selgub olukorrast.
  linker-first: Sidesõna alustab osalauset ja näitab, kuidas see ülejäänuga seostub.
  linker-last: Siduv sõna lõpetab osalause ja seob selle tervikuna ülejäänud lausega.
  linker-between-clauses: See sõna ühendab kaht võrdset osalauset ja on nende vahel. Kummalgi on oma sõnajärg.
  linker-opens-sentence: Sidesõna lause alguses seob selle lause varem öelduga.
  linker-after-subject: See siduv sõna on osalause sees, selle järel, kellest või millest räägitakse.
  linker-after-verb: See siduv sõna ei alusta osalauset, vaid järgneb tegusõnale.
  linker-before-verb: See siduv sõna käib selle tegevuse või kirjelduse ette, mida ta sisse juhatab.
  linker-takes-first-place: $1 täidab osalauses esimese koha, seega tuleb öeldis kohe selle järel.
  correlative-opens-main: $1 viitab eelnevale osalausele ja juhatab sisse selle, mis sealt tuleneb.
  relative-word-first: Nimisõnale tagasi viitav sõna alustab täiendlauset, olgu tema roll seal milline tahes.
  opener-first: $1 alustab osalauset, olgu tema roll seal milline tahes, ja toob enda juurde kuuluvad sõnad kaasa.
  relative-after-noun: Kõigepealt nimeta isik või asi. Seda kirjeldav osalause tuleb järel.
  relative-before-noun: Enne tuleb kogu täiendlause ja siis nimisõna, mida see kirjeldab.
  clause-before-main: Tausta andev osalause tuleb enne ja juhatab sisse peamise mõtte.
  clause-after-main: Enne tuleb peamine mõte ja see osalause selgitab või täiendab seda.
  content-before-verb: Enne tuleb see, mida öeldakse, mõeldakse või tahetakse, ja siis seda edasi andev tegusõna.
  content-after-verb: See, mida öeldakse, mõeldakse või tahetakse, järgneb sissejuhatavale tegusõnale.
  quotative-after-quote: $1 lõpetab edasiantud sõnad või mõtted nagu välja öeldud jutumärk.
  converb-before-main: See tegusõna lõpetab osalause siduvas vormis, mis annab märku, et põhitegevus on alles tulemas.
  infinitive-last: Tegevusnimi on oma fraasi lõpus, kõigi selle juurde kuuluvate sõnade järel.
  infinitive-first: See tegusõnavorm ei vaja oma alust. See alustab fraasi ja üksikasjad järgnevad.
  reporting-verb-after-quote: Otsekõne järel tuleb ütlemist väljendav tegusõna enne kõnelejat.
  subject-after-particle: Sõnale $1 ei saa kohe järgneda tegusõna. Enne tuleb alus, kas nimisõna või liituva asesõnana.
  verb-after-clitics: Lühikesed rõhutud sõnad võtavad enne oma kindla koha ja tegusõna tuleb nende järel.
  adjective-before-noun: Omadussõna käib nimisõna ette.
  adjective-after-noun: Enne tuleb nimisõna ja siis sõna, mis seda kirjeldab.
  word-before-noun: $1 käib selle nimisõna ette, mille juurde ta kuulub.
  word-after-noun: $1 järgneb nimisõnale, mille juurde ta kuulub.
  word-before-word: Kui need sõnad on koos, tuleb enne $1 ja siis $2.
  owner-before-thing: Enne nimetatakse omanikku, siis seda, mis talle kuulub.
  owner-after-thing: Enne nimetatakse asja, siis seda, kelle oma see on.
  definite-known: $1 näitab, et kuulaja teab, keda või mida mõeldakse.
  indefinite-new: $1 toob juttu kellegi või millegi, mis on kuulajale veel tundmatu.
  definite-ending: Seda, et jutt on kindlast, teadaolevast asjast, näitab sõnalõpp, mitte eraldi sõna.
  definite-for-general: Tervet liiki või üldmõistet tähistav nimisõna on määravas vormis.
  definite-repeated: Kui nimisõna on määravas vormis, on seda ka teda kirjeldav sõna.
  no-article: Nimisõnal pole artiklit, kui see tähistab rolli, ainet või liiki, mitte kindlat asja.
  partitive-amount: $1 näitab määramata kogust, mitte tervikut.
  article-agrees: Artikli vorm sõltub nimisõnast.
  adjective-agrees: Omadussõna ühildub sõnaga, mida ta kirjeldab.
  adjective-ending-after: Omadussõna lõpp sõltub eelnevast sõnast, milleks on siin $1.
  adjective-is-verb: Omadussõna võib ise olla öeldis, seega pole tegusõna „olema“ vaja.
  word-agrees-with: Sõna $1 vorm sõltub sõnast $2 ja muutub koos sellega.
  noun-gender: Sõna $1 sugu on $2 ja selle juurde kuuluvad sõnad peavad sellega ühilduma.
  noun-class-agrees: Nimisõna $1 kuulub kindlasse klassi ja sellele viitavad sõnad saavad selle klassi tunnuse.
  things-plural-as-singular: Kui mitmus tähistab asju, mitte inimesi, jäävad ühilduvad sõnad ainsusesse.
  plural-form: Mõeldud on rohkem kui üht, seega on sõna mitmuses.
  plural-with: $1 näitab, et mõeldud on rohkem kui üht.
  word-never-changes: Selles kasutuses on $1 alati samal kujul ega ühildu teiste sõnadega.
  doubling: Sõna kordamine võib näidata mitmekesisust või korduvust ning tähendust tugevdada või pehmendada.
  singular-after-number: Arv- või hulgasõna näitab juba kogust, seega jääb nimisõna ainsusesse.
  number-takes-form: Sõnaga $1 on loendatav või mõõdetav asi vormis „$2“.
  dual-for-two: Täpselt kahe isiku või asja jaoks on oma vorm, mis erineb mitmusest.
  classifier-needed: Millegi loendamiseks või sellele osutamiseks lisa loendussõna, näiteks $1.
  classifier-for-noun: Igal asjaliigil on oma loendussõna. $1 käib sõnaga $2.
  preposition-takes-case: Sõna $1 järel on nimisõna ja selle juurde kuuluvad sõnad vormis „$2“.
  postposition-takes-case: $1 järgneb nimisõnale, mis on vormis „$2“.
  verb-takes-case: Sõna $1 nõuab oma laiendilt vormi „$2“. Õpi need koos selgeks.
  subject-case: Alus on vormis „$1“, mis näitab selle rolli, asugu ta lauses kus tahes.
  object-case: See, kellele või millele tegevus on suunatud, on vormis „$1“.
  receiver-case: See, kellele midagi antakse, näidatakse või öeldakse, on vormis „$1“.
  owner-case: See, kellele miski kuulub, on vormis „$1“.
  experiencer-case: See, kes midagi tunneb või vajab või kellel midagi on, on vormis „$1“.
  complement-case: Selle tegusõnaga on see, kes keegi on või kelleks ta saab, vormis „$1“.
  location-case: Et öelda, kus miski on või toimub, kasuta vormi „$1“.
  destination-case: Et öelda, kuhu liigutakse, kasuta vormi „$1“.
  source-case: Et öelda, kust miski algab või tuleb, kasuta vormi „$1“.
  means-case: Vahend, sõiduk või kaaslane on vormis „$1“.
  time-case: Seda laadi ajaväljend on vormis „$1“.
  negation-case: Eitavas lauses on see, mis puudub või mida eitatakse, vormis „$1“.
  address-form: Kellegi poole pöördudes pannakse tema nimi või tiitel erivormi.
  specific-object-marked: Sihitis saab tunnuse, kui mõeldakse kindlat asja, ja jääb tunnuseta, kui sobib ükskõik milline.
  animate-object: Inimest või looma tähistav sihitis on teises vormis kui asja tähistav sihitis.
  whole-or-partial-object: Sihitise vorm näitab, kas tegevus haarab selle tervikuna või on osaline või lõpetamata.
  ergative-doer: Kui seda laadi tegusõna väljendab lõpetatud tegevust, saab tegija eritunnuse.
  topic-marker: $1 märgib lause teemat. Ülejäänud lause ütleb selle kohta midagi.
  subject-marker: $1 märgib alust ehk seda, kes või mis tegutseb, on olemas või keda kirjeldatakse.
  object-marker: $1 märgib sihitist ehk seda, kellele või millele tegevus on suunatud.
  receiver-marker: $1 märgib seda, kellele midagi antakse või kelle jaoks midagi tehakse.
  place-marker: $1 näitab, kus keegi või miski on.
  action-place-marker: $1 näitab, kus tegevus toimub, mitte seda, kus miski lihtsalt asub.
  destination-marker: $1 näitab, kuhu liigutakse.
  source-marker: $1 näitab, kust miski algab või tuleb.
  time-marker: $1 näitab, millal miski toimub.
  means-marker: $1 märgib vahendit, sõidukit või viisi.
  position-noun: $1 nimetab asendit ja ütleb koos nimisõnaga, kus miski täpselt on.
  modifier-linker: $1 seob kirjelduse sõnaga, mille kohta see käib.
  possession-with: $1 seob omaniku sellega, mis talle kuulub.
  possessive-ending: Kuuluvust näitab lõpp, mis lisatakse omatavat asja tähistavale sõnale.
  possessive-agrees: Kuuluvust näitav sõna ühildub omatavat asja tähistava sõnaga.
  own-possessive: Kui omanik on sama osalause alus, kasuta sõna $1.
  ezafe-link: Nimisõnale lisatud sidevokaal seob selle järgneva kirjelduse või omanikuga.
  construct-state: Kaks nimisõna moodustavad ahela, kus asi on enne omanikku. Artikli võib saada ainult viimane.
  pronoun-in-word: Asesõna ei ole siin eraldi, vaid sisaldub teises sõnas.
  pronoun-repeats-noun: $1 viitab kellelegi või millelegi, keda või mida lauses ka mujal nimetatakse. Selles tarindis on mõlemad.
  reflexive-verb: Selles tähenduses käib tegusõnaga kaasas $1, mis viitab tagasi alusele.
  inclusive-we: Mõlemad tähendavad kõneleja rühma, kuid $1 hõlmab ka kuulajat ja $2 jätab ta välja.
  verb-agrees: Tegusõna ühildub alusega.
  verb-agrees-gender: See tegusõnavorm näitab ka aluse sugu.
  verb-agrees-with-object: Selles tarindis ühildub tegusõna sihitisega, mitte tegijaga.
  verb-form-after: Sõna $1 järel on tegusõna vormis „$2“.
  verb-form-before: Sõna $1 ees on tegusõna vormis „$2“.
  plain-verb-with: Sõnaga $1 jääb tegusõna põhivormi ja sellele ei lisata midagi.
  one-verb-changes: Isikut ja aega näitab ainult üks tegusõna. Teise vorm ei muutu.
  verb-linker: $1 seob tegusõna sõnaga, millest see sõltub.
  auxiliary-forms-tense: Abitegusõna $1 moodustab koos põhitegusõnaga vormi „$2“.
  auxiliary-choice: Igal tegusõnal on minevikus oma abitegusõna. Sõnaga $1 käib $2.
  helper-carries-tense: Küsimuses ja eituses on vaja abitegusõna $1, mis näitab aega põhitegusõna asemel.
  negative-verb: $1 on eitustegusõna, mis on ühtaegu öeldis ja eitus.
  negative-in-verb: Eitus sisaldub tegusõnas, seega pole eraldi sõna vaja.
  negative-concord: $1 üksi ei eita. Ka tegusõna peab olema eitav.
  single-negative: $1 teeb lause juba eitavaks, seega teist eitust ei lisata.
  split-verb: $1 on üks tegusõna, mille kaks osa võivad lauses olla lahus.
  light-verb: $1 moodustab koos teise sõnaga ühe tegusõna. Tähendust kannab see teine sõna.
  compound-verb-nuance: Teise tegusõna järel kaotab $1 oma tähenduse ja näitab lõpetatust, suunda või kasusaajat.
  perfective-for-whole: See tegusõnavorm esitab tegevust ühe lõpetatud tervikuna.
  imperfective-for-ongoing: See tegusõnavorm esitab tegevust kestva või korduvana, selle lõppu silmas pidamata.
  perfect-for-result: See vorm vaatab tagasi millelegi, mis on juhtunud ja on praegugi oluline.
  present-for-habit: See tegusõnavorm väljendab seda, mis toimub korrapäraselt või kehtib üldiselt.
  present-for-future: Olevikuvorm väljendab tulevikku, kui aeg selgub ülejäänud lausest.
  present-for-continuing: Varem alanud ja ikka kestvat tegevust väljendab olevik.
  perfect-for-continuing: Varem alanud ja ikka kestvat tegevust väljendab täisminevik, mitte olevik.
  tense-matches-time: Tegusõna ajavorm peab sobima ajaga, millest lause räägib.
  new-situation: $1 näitab, et olukord on muutunud ja nüüd on teisiti kui enne.
  lasting-state: $1 näitab seisundit, mis kestab pärast selle põhjustanud tegevust.
  subjunctive-for-unreal: Soovi, kahtlust või kujutlust väljendab tegusõna erivorm, sest tegu pole tõsiasjaga.
  hearsay-form: See tegusõnavorm näitab, et kõneleja on seda kuulnud või järeldanud, mitte ise näinud.
  linking-verb-form: Vorm $1 seob selle tegevuse järgmise tegusõnaga, mis näitab mõlema aega.
  motion-verb-kind: Liikumist väljendav tegusõna sõltub liikumisviisist või sellest, kas minnakse üks või mitu korda. Siia sobib $1.
  actor-voice: See tegusõnavorm seab lause keskmesse tegija.
  object-voice: See tegusõnavorm seab lause keskmesse selle, kellele või millele tegevus on suunatud.
  transitive-pair: $1 käib selle kohta, mis juhtub iseenesest, ja $2 selle kohta, mida keegi põhjustab.
  be-for-identity: $1 seob isiku või asja sellega, kes või mis ta on.
  be-for-state: $1 ütleb, mis seisundis või kus keegi või miski on, mitte seda, kes või mis ta on.
  animate-or-thing: Elusolendite puhul kasuta sõna $1 ja asjade puhul sõna $2.
  vowel-harmony: Lõpu või partikli täishäälik sõltub eelnevatest täishäälikutest.
  form-by-next-sound: Vorm $1 on valitud järgmise sõna esimese hääliku järgi.
  form-by-previous-sound: Vorm $1 on valitud eelneva hääliku järgi.
  stem-changes: Sõnal $1 muutub peale lõpu ka tüvi, seega õpi selle vormid ükshaaval selgeks.
  contraction: Kui $1 ja $2 satuvad kõrvuti, sulavad need üheks sõnaks.
  polite-you: $1 on viisakas pöördumine, näiteks võõra või vanema inimese poole.
  polite-ending: $1 väljendab viisakust kuulaja vastu ega muuda tähendust.
  honorific-form: $1 väljendab austust selle vastu, kellest räägitakse. Enda kohta seda ei kasutata.
  humble-form: $1 räägib kõnelejast ja tema lähedastest tagasihoidlikult ja avaldab nii teisele austust.
  kin-term-as-pronoun: Inimese kohta kasutatakse tema vanuse ja omavahelise suhtega sobivat sõna. Siin on see $1.
  subject-in-verb: Tegusõna vorm näitab juba, kellest on jutt, seega lisatakse asesõna ainult rõhutamiseks.
  left-unsaid: See, mis on olukorrast selge, jäetakse ütlemata.
  no-verb-be: Tegusõna „olema“ pole siin vaja. Piisab sellest, et kaks osa on kõrvuti.
  time-from-context: Tegusõna ajas ei muutu. Aega näitavad ajasõnad või olukord.
  impersonal-no-subject: See lause kirjeldab olukorda, kus tegijat pole, seega puudub ka alus.
  no-linker-needed: Osalaused on lihtsalt kõrvuti. Seos selgub nende järjekorrast ja sisust.
  verb-singular-before-subject: Aluse ees olev tegusõna jääb ainsusesse, ükskõik kui paljudest on jutt. See ühildub ainult soos.
  number-opposite-gender: Arvud kolmest kümneni saavad meessoost nimisõnaga naissoo lõpu ja jäävad naissoost nimisõnaga ilma selleta.
  subjunctive-for-future: Sõna $1 järel väljendab tulevast sündmust konjunktiiv, mitte tavaline olevik või tulevik.
  form-of-word: Sõnal $1 on selleks kasutuseks oma vorm $2.
  person-ending-on: Isikut näitav lõpp lisatakse siin sõnale $1.
  subject-as-owner: Sellises osalauses on alus omaniku vormis ja tegusõna saab vastava omastusliite.
  neutral-degree-word: Omadussõna üksi viitab võrdlusele. $1 teeb sellest tavalise väite ega pruugi tähendada „väga“.
  sums-up-before-verb: $1 võtab kokku kõik enne nimetatud isikud, asjad või juhud ja on tegusõna ees.
  result-reachable: Tegevuse ja selle tulemuse vahel näitab $1, kas tulemus on saavutatav.
  verb-partner-position: Tegusõnaga kokku kuuluv eesliide või sõna on tavaliselt vahetult selle ees. Eitus, rõhutatud sõna või käsk viib selle tegusõna järele.
  verb-marks-definite-object: Tegusõnal on kahed pöördelõpud. Ühed on kindla sihitise jaoks, teised muu sihitise või sihitiseta lause jaoks.
  word-needed: Ilma sõnata $1 jääb see tarind poolikuks.
  word-not-needed: Teistest sõnadest juba piisab, seega on $1 liigne.
  fixed-pair: $1 ja $2 käivad paaris, üks nõuab teist.
  fixed-expression: $1 on püsiväljend. Õpi see tervikuna, sõnu ja nende järjekorda muutmata.
  verb-takes-preposition: Sõna $1 laiendiga käib kaasas $2. Õpi need koos selgeks.
  verb-takes-direct-object: Sõnale $1 lisandub sihitis otse, ilma siduva sõnata.
  word-for-this-sense: Selles tähenduses on õige $1. Sarnast sõna $2 kasutatakse muudes olukordades.
  form-needed: See tarind nõuab vormi „$1“.
  form-matches-speaker: See sõna sõltub kõnelejast, näiteks sellest, kas ta on mees või naine.
  form-matches-listener: Vorm sõltub sellest, kelle poole pöördutakse – kuulajate soost, arvust ja sellest, kui hästi sa neid tunned.
  negation-with: $1 muudab seda laadi lause eitavaks.
  negation-around-verb: Eitusel on kaks osa. $1 käib tegusõna ette ja $2 selle järele.
  question-with: $1 muudab väite küsimuseks, millele vastatakse jah või ei.
  question-by-intonation: Küsimuse sõnajärg võib olla sama mis väitlausel. Seda näitab vaid hääletoon või küsimärk.
  question-by-alternatives: Küsimiseks paku jaatust ja eitust koos, näiteks $1.
  have-with: $1 ütleb, et kellelgi on midagi. Omanik on alus ja omatav asi sihitis.
  have-as-existence: Omamise väljendamiseks ütle, et asi on omanikul olemas, ja kasuta sõna $1.
  existence-with: $1 ütleb, et miski on olemas või asub kuskil.
  absence-with: $1 ütleb, et midagi kuskil või kellelgi ei ole.
  like-with: Sõnaga $1 on aluseks see, kellele miski meeldib, ja sihitiseks see, mis meeldib.
  liked-thing-is-subject: Sõnaga $1 on aluseks see, mis meeldib või mida soovitakse, mitte inimene, kes nii tunneb.
  want-with: $1 ütleb, mida keegi tahab saada või teha.
  command-form: Käsu andmiseks kasuta käskivat kõneviisi. Kuulajat pole vaja nimetada.
  negative-command-with: Keelamiseks kasuta sõna $1.
  suggestion-with: $1 kutsub midagi koos tegema.
  ability-with: $1 ütleb, et keegi suudab, oskab või saab midagi teha.
  skill-or-possibility: $1 käib õpitud oskuse kohta ja $2 selle kohta, mida olud võimaldavad.
  past-with: $1 näitab, et tegevus on juba toimunud.
  past-negation-with: Et öelda, et midagi ei juhtunud, kasuta vormi $1.
  future-with: $1 näitab, et tegevus on alles ees.
  plan-with: $1 näitab, et keegi kavatseb midagi teha.
  progressive-with: $1 näitab, et tegevus on kõnealusel ajal pooleli.
  simple-form-for-progress: Tavaline tegusõnavorm väljendab ka parajasti toimuvat tegevust. Seda võib täpsustada ajasõnaga.
  adverb-with: $1 teeb omadussõnast tegevuse viisi näitava sõna.
  comparative-with: $1 näitab, et ühel on mingit omadust rohkem kui teisel.
  than-with: $1 märgib seda, millega võrreldakse.
  superlative-with: $1 tõstab esile selle, kellel või millel on omadust kõige rohkem.
  equality-with: $1 ütleb, et kahel isikul või asjal on mingit omadust võrdselt.
  necessity-with: $1 ütleb, et midagi peab tegema.
  advice-with: $1 esitab tegevust hea mõtte, mitte kohustusena.
  reason-with: $1 märgib põhjust. Lause teine osa ütleb, mida see põhjendab.
  contrast-with: $1 seob kaht mõtet, kui teine räägib vastu sellele, mida esimese põhjal oodata võiks.
  consequence-with: $1 viib tõsiasja juurest selle tagajärjeni.
  request-with: $1 teeb käsust viisaka palve.
  experience-with: $1 räägib sellest, kas midagi on kellegi elus üldse juhtunud.
  already-with: $1 ütleb, et miski on praeguseks toimunud, võib-olla oodatust varem.
  still-with: $1 ütleb, et olukord kestab endiselt.
  not-yet-with: $1 näitab, et midagi pole seni juhtunud, kuid seda oodatakse.
  that-clause-with: $1 teeb tervest lausest selle, mida keegi ütleb, arvab või teab.
  when-with: $1 teeb ühest sündmusest teise toimumise aja.
  relative-with: $1 seob täiendlause nimisõnaga ja aitab öelda, keda või mida mõeldakse.
  relative-word-form: Siduv asesõna sõltub kirjeldatavast nimisõnast, kuid selle käände määrab tema roll oma osalauses.
  relative-by-verb-form: Tegusõnavormi $1 abil saab terve osalause kirjeldada nimisõna ilma siduva asesõnata.
  relative-correlative: $1 alustab täiendlauset ja $2 viitab pealauses sellele tagasi.
  condition-with: $1 märgib tingimust, mis võib tõesti täituda. Teine osalause ütleb tulemuse.
  unless-with: $1 märgib ainsat juhtu, mil põhiväide ei kehti.
  as-long-as-with: $1 ütleb, et üks asi kehtib seni, kuni kehtib teine.
  background-and-event: $1 näitab, mis oli pooleli, ja $2 sündmust, mis sel ajal juhtus.
  before-with: $1 märgib hilisemat tegevust. Põhisündmus toimub enne seda.
  after-with: $1 märgib tegevust, mis lõpeb enne. Põhisündmus toimub pärast seda.
  purpose-with: $1 märgib tegevuse eesmärki, mida keegi loodab saavutada.
  purpose-for-other-with: $1 märgib eesmärki, millel on oma alus. Keegi tegutseb selleks, et miski muu saaks juhtuda.
  reported-tense-shifts: Varem öeldut edasi andes nihkub tegusõna sammu võrra minevikku.
  reported-tense-stays: Kaudkõnes jääb alles ajavorm, mida kõneleja ise kasutas.
  indirect-question-with: $1 märgib küsimust, mis on teise lause sees.
  indirect-question-order: Kaudküsimuse sõnajärg on nagu kõrvallausel, mitte nagu otsesel küsimusel.
  ask-someone-with: $1 märgib tegevust, mida palutakse või kästakse teha kellelgi teisel.
  duration-with: $1 näitab, kui kaua miski kestab.
  since-with: $1 arvestab aega millegi algusest praeguseni.
  past-habit-with: $1 räägib sellest, mis varem korduvalt toimus, kuid ei pruugi enam toimuda.
  start-stop-with: $1 näitab, et tegevus algab, jätkub või lõpeb.
  become-with: $1 näitab üleminekut uude seisundisse.
  passive-with: $1 näitab, mida kellegi või millegagi tehakse. Tegija võib jääda nimetamata.
  agent-with: $1 märgib tegijat, kui lause räägib sellest, kellele või millele tegevus on suunatud.
  people-in-general-with: $1 räägib sellest, mida üldiselt tehakse, kedagi nimetamata.
  possibility-with: $1 esitab midagi võimaliku, mitte kindlana.
  deduction-with: $1 märgib järeldust, mille kõneleja teeb teadaoleva põhjal.
  seeming-with: $1 annab edasi mulje ega väida, et see on tõsi.
  too-much-with: $1 ütleb, et midagi on üle paraja määra.
  enough-with: $1 ütleb, et midagi on nii palju kui vaja.
  although-with: $1 möönab tõsiasja, millest hoolimata põhiväide kehtib.
  unreal-condition-with: $1 märgib tingimust, mis on vaid kujuteldav ega vasta tegelikkusele.
  unreal-result-with: $1 näitab, mis juhtuks, kui asjad oleksid teisiti.
  past-form-for-unreal: Minevikuvorm ei näita siin möödunud aega, vaid seda, et tegelikult nii ei ole.
  wish-with: $1 väljendab soovi, et asjad oleksid teisiti.
  unreal-past-with: $1 kujutleb minevikku, mida ei olnud ja mida enam muuta ei saa.
  should-have-with: $1 ütleb tagantjärele, mis olnuks õige, ja annab mõista, et läks teisiti.
  have-done-with: $1 näitab, et alus korraldab töö, kuid teeb selle keegi teine.
  causative-with: $1 näitab, et keegi või miski paneb teise tegutsema.
  permission-with: $1 näitab, et kellelgi on lubatud midagi teha.
  degree-result-with: $1 seob millegi suure määra selle tagajärjega.
  the-more-with: $1 märgib üht muutust ja $2 teist, mis sellega sammu peab.
  in-step-with: $1 näitab, et üks asi muutub koos teisega.
  earlier-past-with: $1 näitab, et see oli juhtunud juba enne mingit teist minevikuhetke.
  as-soon-as-with: $1 näitab, et üks sündmus järgneb teisele viivitamata.
  until-with: $1 märgib hetke, milleni miski kestab.
  empty-negative: Sõnaga $1 saab tegusõna eituse, mis kuulub tarindi juurde ega eita midagi.
  not-only-with: $1 ütleb, et esimene asi pole veel kõik, ja $2 lisab järgmise.
  either-or-with: $1 esitab võimalused, millest üks peab kehtima.
  neither-nor-with: $1 välistab ükshaaval kõik nimetatud võimalused.
  whose-with: $1 kirjeldab isikut või asja selle kaudu, mis talle kuulub.
  where-clause-with: $1 kirjeldab kohta selle kaudu, mis seal toimub.
  extra-information: See osa lisab möödaminnes ühe fakti. Ka ilma selleta on selge, kellest või millest on jutt.
  instead-with: $1 märgib seda, millest millegi muu kasuks loobutakse.
  without-doing-with: $1 märgib tegevust, mis jääb põhitegevuse ajal tegemata.
  preference-with: $1 kõrvutab kaht võimalust ja näitab, kumba eelistatakse.
  hearsay-with: $1 annab edasi, mida räägitakse või arvatakse, selle õigsust kinnitamata.
  demand-takes-form: Soovitatu või nõutu pole veel tõsiasi, seega on tegusõna vormis „$1“.
  whereas-with: $1 kõrvutab kaht tõsiasja, et näidata nende erinevust.
  despite-with: $1 märgib takistust, mis tulemust ei muuda.
  even-if-with: $1 kujutleb mingit juhtu ja ütleb, et tulemus jääks samaks.
  single-out-with: $1 tõstab esile ühe lauseosa – just selle ja mitte muu.
  lead-up-with: Lauseosa, milles on $1, tekitab ootuse ja ülejäänud lause ütleb peamise.
  no-matter-with: $1 jätab määra või valiku lahtiseks, sest tulemus on igal juhul sama.
  whether-or-not-with: $1 hõlmab mõlemat võimalust ja ütleb, et kumbki tulemust ei muuda.
  mixed-condition: Tingimus kujutleb teistsugust minevikku ja tulemus ütleb, kuidas asjad siis praegu oleksid.
  past-deduction-with: $1 järeldab praegu teadaolevast, mis tõenäoliselt varem juhtus.
  accompanying-with: $1 märgib tegevust või seisundit, mis kaasneb põhitegevusega.
  shared-subject: Sellel lauselühendil pole oma alust. Tegija on sama mis öeldisel.
  action-as-noun-with: $1 teeb tegevusest nimisõna, mis võib olla alus või sihitis.
  formal-link-with: $1 on ametlik viis nimetada väite alust või teemat.
  tendency-with: $1 ütleb, et miski juhtub sageli, kuid ei väida, et alati.
  partial-denial-with: $1 eitab vaid osa väitest või üht selle tõlgendust. Ülejäänu võib ikka tõsi olla.
  provided-with: $1 seab nõude, mille täitmisel kokkulepe kehtib.
  in-case-with: $1 märgib midagi, mis võib juhtuda ja milleks tasub valmis olla.
  otherwise-with: $1 juhatab sisse selle, mis juhtub, kui äsja öeldut ei tehta.
  only-after-with: $1 rõhutab, et miski juhtub alles siis, mitte varem.
  as-if-with: $1 võrdleb olukorda kujuteldavaga.
  just-as-with: $1 tõmbab paralleeli. Mis kehtib ühel juhul, kehtib ka teisel.
  let-alone-with: $1 seob kaht juhtu. Kui juba üks on kahtlane, ei tule teine kõne allagi.
  far-from-with: $1 lükkab kirjelduse tagasi ja annab mõista, et tõele on lähemal vastupidine.
  not-so-much-with: $1 kõrvutab kaht kirjeldust ja jätab ühe täpsema kasuks kõrvale.
  double-negative: Kaks eitust tühistavad siin teineteist ja annavad ettevaatliku või rõhutatud jaatuse.
  understatement-with: $1 ütleb asja kuivalt välja ja laseb kuulajal mõista midagi palju tugevamat.
  rhetorical-question: See küsimus ei oota vastust. See annab mõista, et vastus on ilmselge.
  parallel-halves: Mõlemad pooled on ühesuguse ehitusega, nii tulevad erinevad sõnad esile.
  formal-duty-with: Ametlikus tekstis sätestab $1, mida keegi on kohustatud tegema.
  formal-right-with: Ametlikus tekstis ütleb $1, mida kellelgi on õigus teha.
  remote-condition-with: $1 esitab ametlikus keeles juhu, mis on ebatõenäoline, kuid võimalik.
  extent-with: $1 räägib sellest, mil määral miski kehtib, mitte sellest, kas see kehtib.
  deny-inference-with: $1 jätab tõsiasja kehtima, kuid lükkab tagasi järelduse, mille sellest võiks teha.
  soften-with: $1 pehmendab väidet ja jätab ruumi teise inimese arvamusele.
  tactful-refusal-with: $1 esitab keeldumist kahetsusväärse paratamatuse, mitte tahtmatusena.
  literary-form: $1 kuulub ametlikku või kirjanduslikku keelde. Argikeeles kasutatakse lihtsamat vormi.
  foreshadow-with: $1 vaatab minevikuhetkest ette sellele, mis alles pidi tulema.
  nested-clauses: Üks osalause on teise sees. Kummalgi on oma sõnajärg ja sisemine toimib suurema ühe osana.
  were-it-not-with: $1 kujutleb, et üht asja poleks, ja näitab nii, et just see sai otsustavaks.
  on-the-verge-with: $1 viib meid hetke vahetult enne millegi juhtumist.
  nearly-with: $1 ütleb, et miski oleks peaaegu juhtunud.
  repeat-left-out: Korduvad sõnad jäetakse ära. Kuulaja tuletab need lause teisest poolest.
  stand-in-word: $1 asendab juba öeldud sõnu, et neid ei peaks kordama.
  former-latter-with: $1 viitab kahest nimetatud asjast esimesele ja $2 teisele.
  respectively-with: $1 paneb kaks loetelu järjekorras paari, esimese esimesega ja teise teisega.
  concede-return-with: $1 möönab midagi ja $2 viib tagasi selle juurde, mida kõneleja tegelikult öelda tahab.
  all-the-more-with: $1 ütleb, et mingi põhjus teeb asja veel tugevamaks, kui see muidu oleks.
