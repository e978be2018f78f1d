labels:
  DEFINITE: bestemt form
  INDEFINITE: ubestemt form
  SINGULAR: ental
  PLURAL: flertal
  DUAL: form for to
  MASCULINE: hankøn
  FEMININE: hunkøn
  NEUTER: intetkøn
  COMMON_GENDER: fælleskøn
  ANIMATE: levende
  INANIMATE: ikke levende
  NOUN_CLASS: substantivklasse
  CLASSIFIER: tælleord
  FIRST_PERSON: første person
  SECOND_PERSON: anden person
  THIRD_PERSON: tredje person
  INCLUSIVE: dig medregnet
  EXCLUSIVE: dig ikke medregnet
  SUBJECT: subjekt
  OBJECT: objekt
  TOPIC: emne
  FOCUS: fokus
  EMPHASIS: fremhævelse
  CONTRAST: modsætning
  NOMINATIVE: nominativ
  ACCUSATIVE: akkusativ
  GENITIVE: genitiv
  DATIVE: dativ
  INSTRUMENTAL: instrumentalis
  LOCATIVE: lokativ
  PREPOSITIONAL: præpositionskasus
  ABLATIVE: ablativ
  VOCATIVE: tiltaleform
  PARTITIVE: partitiv
  ERGATIVE: den handlendes form
  OBLIQUE: oblik kasus
  COMITATIVE: sammen med
  ABESSIVE: uden
  INESSIVE: inde i
  ELATIVE: ud af
  ILLATIVE: ind i
  ADESSIVE: på, ved
  ALLATIVE: til, hen mod
  SUPERESSIVE: oven på
  SUBLATIVE: op på
  DELATIVE: ned fra, om
  ESSIVE: i egenskab af
  TRANSLATIVE: forvandling til
  TERMINATIVE: frem til
  POSSESSIVE: ejeform
  CONSTRUCT: bundet substantivform
  EZAFE: bindevokal
  PRESENT: nutid
  PAST: datid
  FUTURE: fremtid
  PERFECT: førnutid
  PAST_PERFECT: førdatid
  IMPERFECT: uafsluttet datid
  AORIST: simpel datid
  PROGRESSIVE: i gang
  HABITUAL: vane
  PERFECTIVE: afsluttet
  IMPERFECTIVE: uafsluttet eller gentaget
  EXPERIENTIAL: tidligere erfaring
  RESULTATIVE: resultat
  DURATIVE: varig tilstand
  CHANGE_OF_STATE: ny situation
  DIRECTIONAL: retning
  INDICATIVE: indikativ
  SUBJUNCTIVE: konjunktiv
  CONDITIONAL: konditionalis
  IMPERATIVE: bydeform
  JUSSIVE: jussiv
  OPTATIVE: ønskeform
  VOLITIONAL: hensigt
  NECESSITATIVE: nødvendighed
  POTENTIAL: evne, mulighed
  EVIDENTIAL: hørt eller udledt
  PRESUMPTIVE: formodning
  INFINITIVE: infinitiv
  SUPINE: supinum
  STEM: stamme
  PARTICIPLE: participium
  GERUND: gerundium
  CONVERB: forbindende verbalform
  VERBAL_NOUN: verbalsubstantiv
  ATTRIBUTIVE: beskrivende form
  ADVERBIAL: adverbiel form
  PASSIVE: passiv
  CAUSATIVE: få til, lade
  REFLEXIVE: sig selv
  RECIPROCAL: hinanden
  APPLICATIVE: gjort for nogen
  ACTOR_VOICE: handlende i fokus
  OBJECT_VOICE: objekt i fokus
  LOCATIVE_VOICE: mål i fokus
  COMPARATIVE: højere grad
  SUPERLATIVE: højeste grad
  FAMILIAR: uformel
  POLITE: høflig
  HONORIFIC: respektfuld
  HUMBLE: ydmyg
  SOFTENER: mildnende ord
  QUESTION: spørgsmål
  RELATIVE: som, der
  LINKER: bindeord
  QUOTATIVE: citatmarkør
  NOMINALIZER: danner et substantiv
  NEGATIVE: nægtelse
  AUXILIARY: hjælpeverbum
  COPULA: at være
  PLACEHOLDER: pladsholder
  IMPERSONAL: upersonlig
  PARTICLE: partikel
  PART: anden del

notes:
  subject-first: Subjektet står normalt først i sætningen, så man straks ved, hvem eller hvad der er tale om.
  subject-before-verb: "Subjektet står før verbet: først hvem eller hvad, så hvad de gør."
  subject-after-verb-second: Når noget andet indleder sætningen, bliver verbet på andenpladsen, og subjektet flytter om bag det.
  subject-after-verb: Verbet nævnes først, og derefter fortæller subjektet, hvem eller hvad der er tale om.
  subject-after-verb-in-question: I et spørgsmål flytter subjektet om bag verbet, eller bag hjælpeverbet, hvis der er et.
  subject-before-complement: Nævn først personen eller tingen, og sig så, hvad eller hvordan den er.
  subject-after-complement: Beskrivelsen står først, og den person eller ting, der beskrives, følger efter.
  new-subject-last: Et subjekt, der er nyt for lytteren, gemmes til sidst.
  existing-thing-after-verb: Når man siger, at noget findes, kommer verbet først og derefter selve tingen.
  placeholder-subject: $1 udfylder subjektets plads ved siden af verbet, men betegner ikke selv noget.
  verb-after-subject: "Verbet følger efter subjektet: først hvem eller hvad, så hvad de gør eller er."
  verb-second: I en hovedsætning står verbet på andenpladsen, uanset hvilket led der står først.
  verb-last: Verbet afslutter sætningen. Hvem, hvad, hvor og hvornår står alt sammen foran.
  verb-last-after: Efter $1 kommer verbet til sidst i sætningen.
  verb-last-in-subclause: I en ledsætning står verbet til sidst.
  verb-first: "Verbet indleder normalt sætningen: først hvad der sker, så hvem det drejer sig om."
  verb-first-no-subject: Subjektet nævnes ikke her, så sætningen kan begynde direkte med verbet.
  verb-first-after-clause: Den indledende ledsætning optager førstepladsen, så hovedsætningens verbum kommer lige efter.
  verb-first-in-question: Når verbet står først, er der tale om et spørgsmål, som kan besvares med ja eller nej.
  verb-first-in-command: En opfordring begynder med verbet, så man straks hører, hvad man skal gøre.
  verb-after-question-word: Det spørgende led står først, og verbet følger lige efter.
  verb-after-opener: Det første led giver udgangspunktet, og derefter fortæller verbet, hvad der sker.
  verb-after-linker: Bindeordet indleder sætningen, og verbet følger som i et almindeligt udsagn.
  verb-before-object: Først kommer verbet, så de ord, der gør dets betydning færdig.
  verb-after-object: De ord, der gør verbets betydning færdig, står først, og verbet følger efter.
  verb-before-clause: Verbet kommer først og leder hen til den ledsætning, der fuldender tanken.
  verb-before-new-subject: Når en sætning præsenterer en ny person eller ting, står verbet først og leder op til den.
  verb-before-subject-after: Når sætningen begynder med $1, flytter verbet hen foran subjektet.
  verb-first-in-condition: Verbet står først og viser, at sætningen er en betingelse. Der er ikke brug for noget bindeord.
  verb-after-experiencer: Først kommer den, der føler, behøver eller har noget, og så verbet.
  second-verb-last: Kun verbets første del står tidligt. Resten kommer til sidst i sætningen.
  second-verb-follows: Det første verbum går forrest, og den del, der gør betydningen færdig, kommer bagefter.
  helper-before-verb: Hjælpeverbet står før det verbum, der betegner handlingen.
  helper-after-verb: Handlingen nævnes først. Hjælpeverbet følger efter og tilføjer tid, evne, behov eller holdning.
  main-verb-before-helper: Det verbum, der betegner handlingen, står før hjælpeverbet.
  verbs-together: Verbets dele står side om side og fungerer som en helhed.
  verbs-in-time-order: "Flere verber i træk følger begivenhedernes gang: Det, der sker først, siges først."
  result-after-verb: Handlingen kommer først, og ordet for dens resultat eller retning følger efter.
  object-after-verb: "Objektet følger efter verbet: først handlingen, så den eller det, handlingen retter sig mod."
  object-before-verb: "Objektet står før verbet: først den eller det, handlingen retter sig mod, så handlingen."
  object-between-verbs: Verbets to dele danner en ramme, og objektet står inden i den.
  object-after-subject: Den, der handler, nævnes normalt før den eller det, handlingen retter sig mod.
  object-after-receiver: Sig først, hvem der får noget, og så, hvad de får.
  object-before-receiver: Nævn først det, der gives, og så, hvem eller hvad det går til.
  object-before-verb-with: $1 flytter objektet hen foran verbet, som derefter fortæller, hvad der gøres med det.
  receiver-before-object: Modtageren nævnes før det, der gives, vises eller fortælles.
  receiver-after-object: Nævn først tingen og så den person, der får den.
  receiver-after-verb: Den person, handlingen er rettet til, står efter verbet.
  receiver-before-verb: Den person, handlingen er rettet til, nævnes før verbet.
  pronoun-before-verb: Et kort, tryksvagt pronomen står foran verbet, også hvor et substantiv ville stå efter.
  pronoun-attached-after-verb: Ved denne verbalform står et kort pronomen efter verbet og læner sig op ad det.
  pronoun-early: Et kort pronomen henviser til noget kendt, så det står tidligt, foran de nye oplysninger.
  clitic-second: Korte, tryksvage ord kan ikke indlede en sætning. De står lige efter det første ord eller led.
  clitic-cluster: Korte, tryksvage ord læner sig op ad ordet foran og står i en fast rækkefølge.
  complement-after-verb: Det, som nogen eller noget er eller bliver, står efter verbet.
  complement-before-verb: Det, som nogen eller noget er eller bliver, står før verbet.
  complement-after-subject: Beskrivelsen følger efter den person eller ting, den handler om.
  complement-first: Beskrivelsen indleder sætningen, fordi den er det vigtigste, taleren har at sige.
  complement-after-object: Nævn først objektet og så det, som det er, bliver eller kaldes.
  topic-first: Sætningen nævner først sit emne og siger derefter noget om det.
  topic-before-comment: Emnet står før det, der siges om det, også når andre ord først sætter scenen.
  subject-after-topic: Emnet sætter rammen, og derefter fortæller subjektet, hvem eller hvad det gælder inden for den.
  focus-before-verb: På pladsen lige før verbet står den nye eller vigtigste oplysning.
  verb-after-focus: Verbet står lige efter de ord, der har hovedtrykket.
  focus-last: Det kendte kommer tidligt, og det nye eller vigtige gemmes til sidst.
  emphasis-first: Når et led stilles forrest, får det vægt eller sættes i modsætning til noget andet.
  experiencer-first: Den, der føler, behøver eller har noget, står først uden at være grammatisk subjekt.
  experiencer-before-verb: Den berørte person nævnes før ordet for det, vedkommende føler, behøver eller har.
  experiencer-after-verb: Først kommer følelsen, behovet eller tilstanden og så den person, det angår.
  thing-after-experiencer: Personen nævnes først, og det, vedkommende har, kan lide eller behøver, følger efter.
  doer-after-verb: Den, der udfører handlingen, står efter verbet, også når sætningen handler om noget andet.
  doer-before-verb: Den, der udfører handlingen, står før verbet, også uden at være grammatisk subjekt.
  time-first: Et tidsudtryk kan indlede sætningen og sætte scenen for resten.
  time-before-verb: Angiv først tiden, og sig så, hvad der sker, eller hvordan det står til.
  time-after-verb: Tiden står efter verbet, medmindre den flyttes frem for at sætte scenen.
  time-after-subject: Tiden kommer tidligt, lige efter den person eller ting, sætningen handler om.
  time-before-place: Når begge dele nævnes, står tiden normalt før stedet.
  frequency-before-verb: Småord for, hvor ofte noget sker, eller om det er sket endnu, står før hovedverbet.
  frequency-after-verb: Småord for, hvor ofte noget sker, eller om det er sket endnu, står efter det bøjede verbum.
  duration-after-verb: Hvor længe eller hvor mange gange noget sker, siges efter verbet.
  place-first: Et sted kan indlede sætningen og sætte scenen for det, der findes eller sker der.
  place-after-verb: Verbet kommer først, og derefter fortæller stedet hvor, hvorhen eller hvorfra.
  place-before-verb: Hvor, hvorhen eller hvorfra siges før verbet.
  place-before-time: "Stedet står normalt før tiden: først hvor, så hvornår."
  place-after-subject: Nævn først personen eller tingen, og sig så hvor.
  destination-after-verb: Det sted, hvor nogen eller noget ender, står efter verbet som resultat af handlingen.
  manner-after-verb: Nævn først handlingen, og tilføj så hvordan, hvorfor, hvor meget eller med hvem.
  manner-before-verb: Hvordan, hvorfor, hvor meget eller med hvem siges før verbet.
  manner-after-object: Verbet og dets objekt holder sammen, og omstændighederne kommer bagefter.
  manner-after-subject: Når verbet er udeladt, står de ord, der fortæller hvordan, lige efter subjektet.
  manner-first: En årsag eller omstændighed kan indlede sætningen som baggrund for resten.
  detail-before-description: Ord, der måler eller afgrænser en beskrivelse, står foran den.
  detail-after-description: Giv først beskrivelsen og så de ord, der måler eller afgrænser den.
  detail-between-verbs: Nærmere oplysninger om handlingen står inde i den ramme, som verbets to dele danner.
  coverb-before-verb: Leddet med $1 giver baggrunden, så det står før selve handlingen eller beskrivelsen.
  standard-before-adjective: Nævn først det, du sammenligner med, og så den egenskab, det gælder.
  standard-after-adjective: Nævn først egenskaben og så det, du sammenligner med.
  comparison-first: Når to ting ændrer sig i takt, begynder hver halvdel med de ord, der udtrykker mere eller mindre.
  long-phrase-last: Et langt led eller en tilføjelse kan vente til sidst, så sætningens kerne holdes samlet.
  question-word-first: Spørgeordet indleder sætningen, så man straks ved, hvad der bliver spurgt om.
  question-word-in-place: Spørgeordet flyttes ikke frem. Det står der, hvor svaret ville stå.
  question-word-before-verb: Spørgeordet står lige før verbet, hvor hovedtrykket ligger.
  question-particle-first: $1 indleder sætningen og gør den til et spørgsmål.
  question-particle-last: $1 til sidst markerer et spørgsmål. De andre ord beholder deres sædvanlige rækkefølge.
  question-particle-after-focus: $1 danner et spørgsmål og står lige efter det ord, der spørges til.
  negation-before-verb: Nægtelsen står før det verbum, den nægter.
  negation-after-verb: Nægtelsen står efter det bøjede verbum.
  negation-before-verb-in-subclause: I en ledsætning står nægtelsen foran verbet.
  negation-before-denied: Nægtelsen står lige før det led, den nægter.
  negation-after-denied: Nævn først tingen eller egenskaben, og sæt så nægtelsen efter.
  negation-first: Nægtelsen indleder sætningen og nægter det, der følger.
  negation-last: Nægtelsen står til sidst og nægter det, der er sagt før den.
  verb-after-negation: Nægtelsen går forrest, og det verbum, den nægter, følger efter.
  adverb-before-verb: Et småord, der begrænser eller farver udsagnet, står før handlingen eller beskrivelsen.
  adverb-after-verb: Et småord, der begrænser eller farver udsagnet, står efter det bøjede verbum.
  comment-first: Et ord, der viser talerens syn på hele udsagnet, kan stå forrest.
  particle-first: $1 indleder sætningen og viser, hvilken slags budskab der kommer.
  particle-second: $1 kan ikke indlede en sætning. Det står efter det første ord eller led.
  particle-last: $1 står til sidst og farver alt det, der er sagt før.
  particle-before-focus: $1 står lige før de ord, det fremhæver. Flyttes det, ændres betydningen.
  particle-after-focus: $1 står lige efter de ord, det fremhæver. Flyttes det, ændres betydningen.
  marker-before-verb: $1 står før verbet og viser, hvornår handlingen sker, eller hvor langt den er nået.
  marker-after-verb: $1 står efter verbet og viser, om handlingen er færdig, i gang eller endnu ikke begyndt.
  response-first: En hilsen, en reaktion eller et kort svar står først, uden for selve sætningen.
  address-first: Når man begynder med navnet, fanger man lytterens opmærksomhed. Navnet står uden for selve sætningen.
  address-last: Lytterens navn kan tilføjes til sidst, når budskabet er sagt.
  courtesy-before-verb: Det høflige ord står før verbet og mildner anmodningen fra begyndelsen.
  courtesy-last: Et høfligt ord til sidst gør hele sætningen høflig.
  tag-last: Et kort spørgsmål til sidst lægger op til, at lytteren er enig.
  aside-after-phrase: Et indskud står efter de ord, det kommenterer. Sætningen ville være hel uden det.
  fragment-alone: Et kort svar eller udråb behøver ikke at være en hel sætning. Resten fremgår af situationen.
  linker-first: Bindeordet indleder sin sætning og viser, hvordan den hænger sammen med resten.
  linker-last: Bindeordet afslutter sin sætning og knytter det hele til resten.
  linker-between-clauses: Dette ord forbinder to ligestillede udsagn og står imellem dem. De beholder hver sin ordstilling.
  linker-opens-sentence: Et bindeord i begyndelsen knytter udsagnet til det, der blev sagt før.
  linker-after-subject: Dette bindeord står inde i sætningen, efter den person eller ting, der tales om.
  linker-after-verb: Dette bindeord står efter verbet i stedet for at indlede sætningen.
  linker-before-verb: Dette bindeord står foran den handling eller beskrivelse, det indfører.
  linker-takes-first-place: $1 optager førstepladsen i sætningen, så verbet kommer lige efter.
  correlative-opens-main: $1 samler den foregående ledsætning op og indleder det, der følger af den.
  relative-word-first: Det ord, der viser tilbage til substantivet, indleder den beskrivende ledsætning, uanset hvilket led det er.
  opener-first: $1 indleder sin sætning, uanset hvilket led det er, og tager de ord med, der hører til det.
  relative-after-noun: Nævn først personen eller tingen. Den ledsætning, der beskriver den, følger efter.
  relative-before-noun: Hele den beskrivende ledsætning står først, og det substantiv, den beskriver, følger efter.
  clause-before-main: Ledsætningen, der giver baggrunden, står først og leder op til hovedsagen.
  clause-after-main: Hovedsagen kommer først, og denne ledsætning følger efter og forklarer eller fuldender den.
  content-before-verb: Det, der siges, tænkes eller ønskes, står først, og det verbum, der gengiver det, følger efter.
  content-after-verb: Det, der siges, tænkes eller ønskes, står efter det verbum, der lægger op til det.
  quotative-after-quote: $1 afslutter de ord eller tanker, der gengives, som et udtalt anførselstegn.
  converb-before-main: Verbet afslutter sin sætning i en forbindende form, der viser, at hovedhandlingen endnu mangler.
  infinitive-last: Infinitiven står sidst i sin gruppe, efter alle de ord, der hører til den.
  infinitive-first: Denne verbalform behøver ikke sit eget subjekt. Den indleder sin gruppe, og resten følger efter.
  reporting-verb-after-quote: Efter et citat står verbet for at sige før den, der taler.
  subject-after-particle: Der kan ikke stå et verbum lige efter $1. Subjektet kommer først, som substantiv eller påhængt pronomen.
  verb-after-clitics: Korte, tryksvage ord indtager først deres faste plads, og verbet kommer efter dem.
  adjective-before-noun: Et adjektiv står foran sit substantiv.
  adjective-after-noun: Substantivet står først, og det ord, der beskriver det, følger efter.
  word-before-noun: $1 står foran det substantiv, det hører til.
  word-after-noun: $1 står efter det substantiv, det hører til.
  word-before-word: Når de bruges sammen, står $1 før $2.
  owner-before-thing: Først nævnes ejeren og så det, der ejes.
  owner-after-thing: Først nævnes tingen, og så siges det, hvem den tilhører.
  definite-known: $1 viser, at lytteren ved, hvilken person eller ting der er tale om.
  indefinite-new: $1 indfører nogen eller noget, som lytteren ikke kender endnu.
  definite-ending: Det er en endelse og ikke et selvstændigt ord, der viser, at der er tale om noget bestemt og kendt.
  definite-for-general: Et substantiv, der betegner en hel art eller et begreb i almindelighed, står i bestemt form.
  definite-repeated: Når substantivet er bestemt, markeres det ord, der beskriver det, også som bestemt.
  no-article: Et substantiv har ingen artikel, når det betegner en rolle, et stof eller en slags og ikke en bestemt ting.
  partitive-amount: $1 angiver en ubestemt mængde af noget og ikke det hele.
  article-agrees: Artiklen retter sig efter sit substantiv.
  adjective-agrees: Et adjektiv bøjes efter den person eller ting, det beskriver.
  adjective-ending-after: Adjektivets endelse afhænger af, hvad der står foran det, her $1.
  adjective-is-verb: Et adjektiv kan selv fungere som verbum, så der er ikke brug for et ord for at være.
  word-agrees-with: $1 retter sig efter $2 og skifter form sammen med det.
  noun-gender: $1 er $2, og de ord, der hører til, skal rette sig efter det.
  noun-class-agrees: Substantivet $1 hører til en klasse, og ord, der henviser til det, får klassens kendetegn.
  things-plural-as-singular: Når et flertal betegner ting og ikke mennesker, står de tilhørende ord i ental.
  plural-form: Der er tale om mere end én, så ordet står i flertal.
  plural-with: $1 viser, at der er tale om mere end én.
  word-never-changes: Brugt på denne måde har $1 kun én form og retter sig ikke efter andre ord.
  doubling: Når et ord siges to gange, kan det vise variation eller gentagelse eller gøre betydningen stærkere eller svagere.
  singular-after-number: Et tal eller mængdeord fortæller allerede hvor mange, så substantivet står i ental.
  number-takes-form: Ved $1 får det, der tælles eller måles, den form, der kaldes $2.
  dual-for-two: Præcis to personer eller ting har deres egen form, som er forskellig fra flertal.
  classifier-needed: Når man tæller eller udpeger noget, tilføjer man et tælleord som $1.
  classifier-for-noun: "Hver slags ting har sit eget tælleord: $1 hører til $2."
  preposition-takes-case: Efter $1 får substantivet og de tilhørende ord den form, der kaldes $2.
  postposition-takes-case: $1 står efter sit substantiv, og substantivet får den form, der kaldes $2.
  verb-takes-case: Den person eller ting, der hører til $1, får den form, der kaldes $2. Lær de to sammen.
  subject-case: Subjektet får den form, der kaldes $1. Den viser dets rolle, uanset hvor det står.
  object-case: Den eller det, handlingen retter sig mod, får den form, der kaldes $1.
  receiver-case: Den, man giver, viser eller fortæller noget, får den form, der kaldes $1.
  owner-case: Den, som noget tilhører, får den form, der kaldes $1.
  experiencer-case: Den, der føler, behøver eller har noget, får den form, der kaldes $1.
  complement-case: Ved dette verbum får det, som nogen er eller bliver, den form, der kaldes $1.
  location-case: For at sige, hvor noget er eller sker, bruger man den form, der kaldes $1.
  destination-case: For at sige, hvor en bevægelse fører hen, bruger man den form, der kaldes $1.
  source-case: For at sige, hvor noget begynder eller kommer fra, bruger man den form, der kaldes $1.
  means-case: Det redskab, transportmiddel eller selskab, man gør noget med, får den form, der kaldes $1.
  time-case: Denne slags tidsudtryk får den form, der kaldes $1.
  negation-case: I en nægtende sætning får det, der mangler eller nægtes, den form, der kaldes $1.
  address-form: Et navn eller en titel får en særlig form, når man kalder på eller tiltaler personen.
  specific-object-marked: Objektet markeres, når der er tale om et bestemt et, men ikke når det kan være hvilket som helst.
  animate-object: Et objekt, der er et menneske eller et dyr, markeres anderledes end et, der er en ting.
  whole-or-partial-object: Objektets form viser, om handlingen omfatter det hele, eller om den er delvis eller uafsluttet.
  ergative-doer: Ved denne slags verber får den handlende en særlig markering, når handlingen er afsluttet.
  topic-marker: $1 markerer det, sætningen handler om. Resten siger noget om det.
  subject-marker: "$1 markerer subjektet: den eller det, der handler, findes eller beskrives."
  object-marker: "$1 markerer objektet: den eller det, handlingen retter sig mod."
  receiver-marker: $1 markerer den person, som noget gives til eller gøres for.
  place-marker: $1 angiver, hvor nogen eller noget er.
  action-place-marker: $1 angiver, hvor en handling foregår, og ikke blot hvor noget er.
  destination-marker: $1 angiver, hvor en bevægelse fører hen.
  source-marker: $1 angiver, hvor noget begynder eller kommer fra.
  time-marker: $1 angiver, hvornår noget sker.
  means-marker: $1 angiver redskabet, transportmidlet eller metoden.
  position-noun: $1 betegner en placering og føjes til et substantiv for at sige, præcis hvor noget er.
  modifier-linker: $1 knytter en beskrivelse til det ord, den beskriver.
  possession-with: $1 forbinder en ejer med det, der ejes.
  possessive-ending: En endelse på det, der ejes, viser, hvem det tilhører.
  possessive-agrees: Ejestedordet retter sig efter det, der ejes.
  own-possessive: Når ejeren er subjekt i samme sætning, bruger man $1.
  ezafe-link: En bindevokal på substantivet knytter det til den beskrivelse eller ejer, der følger efter.
  construct-state: To substantiver danner en kæde med tingen før ejeren. Kun det sidste kan få artikel.
  pronoun-in-word: Pronomenet er her bygget ind i et andet ord i stedet for at stå for sig selv.
  pronoun-repeats-noun: $1 henviser til nogen eller noget, der også nævnes et andet sted i sætningen. Her bruges begge dele.
  reflexive-verb: I denne betydning følges verbet af $1, som viser tilbage til subjektet.
  inclusive-we: "Begge betegner talerens gruppe: $1 regner lytteren med, og $2 gør ikke."
  verb-agrees: Verbet bøjes efter sit subjekt.
  verb-agrees-gender: Denne verbalform viser også subjektets køn.
  verb-agrees-with-object: I denne konstruktion bøjes verbet efter det, handlingen retter sig mod, og ikke efter den, der handler.
  verb-form-after: Efter $1 får verbet den form, der kaldes $2.
  verb-form-before: Foran $1 får verbet den form, der kaldes $2.
  plain-verb-with: Det verbum, der hører til $1, står i sin grundform, uden at der føjes noget til.
  one-verb-changes: Kun ét verbum i gruppen viser person og tid. Det andet har en fast form.
  verb-linker: $1 forbinder et verbum med det ord, det afhænger af.
  auxiliary-forms-tense: Hjælpeverbet $1 danner sammen med hovedverbet den form, der kaldes $2.
  auxiliary-choice: "Hvert verbum har sit eget hjælpeverbum om fortiden: Til $1 bruges $2."
  helper-carries-tense: Spørgsmål og nægtelser kræver hjælpeverbet $1, som viser tiden i stedet for hovedverbet.
  negative-verb: "$1 er et nægtende verbum: Det er verbum og nægtelse på én gang."
  negative-in-verb: Nægtelsen er bygget ind i verbet, så der er ikke brug for et særskilt ord.
  negative-concord: $1 kan ikke nægte alene. Verbet skal også være nægtet.
  single-negative: $1 gør allerede sætningen nægtende, så der skal ikke en nægtelse mere til.
  split-verb: $1 er ét verbum i to dele, som kan stå hver for sig i sætningen.
  light-verb: $1 danner ét verbum sammen med et andet ord. Det er det andet ord, der bærer betydningen.
  compound-verb-nuance: Efter et andet verbum mister $1 sin egen betydning og viser afslutning, retning, eller hvem det gavner.
  perfective-for-whole: Denne verbalform fremstiller handlingen som én afsluttet helhed.
  imperfective-for-ongoing: Denne verbalform fremstiller handlingen som igangværende eller gentaget, uden tanke på dens afslutning.
  perfect-for-result: Denne form ser tilbage på noget, der er sket og stadig har betydning.
  present-for-habit: Denne verbalform fortæller, hvad der sker jævnligt eller gælder i almindelighed.
  present-for-future: Nutidsformen bruges om fremtiden, når tiden fremgår af resten af sætningen.
  present-for-continuing: Noget, der begyndte tidligere og stadig er i gang, står i nutid.
  perfect-for-continuing: Noget, der begyndte tidligere og stadig er i gang, står i førnutid og ikke i nutid.
  tense-matches-time: Verbets tid skal passe til den tid, resten af sætningen angiver.
  new-situation: "$1 viser, at situationen har ændret sig: Det er anderledes nu end før."
  lasting-state: $1 viser en tilstand, der varer ved efter den handling, som skabte den.
  subjunctive-for-unreal: Verbet får en særlig form, når noget ønskes, betvivles eller tænkes i stedet for at blive slået fast.
  hearsay-form: Denne verbalform viser, at taleren har hørt det eller regnet det ud, men ikke selv set det.
  linking-verb-form: Formen $1 knytter handlingen til det næste verbum, som viser tiden for dem begge.
  motion-verb-kind: Bevægelsesverber afhænger af, hvordan man rejser, eller om det er én tur eller flere. Her skal man bruge $1.
  actor-voice: Denne verbalform sætter den, der handler, i centrum af sætningen.
  object-voice: Denne verbalform sætter den eller det, handlingen retter sig mod, i centrum af sætningen.
  transitive-pair: $1 bruges, når noget sker af sig selv, og $2, når nogen får det til at ske.
  be-for-identity: $1 fortæller, hvem eller hvad nogen eller noget er.
  be-for-state: $1 fortæller, hvordan eller hvor nogen eller noget er, og ikke hvad de er.
  animate-or-thing: Brug $1 om levende væsener og $2 om ting.
  vowel-harmony: Vokalen i en endelse eller partikel retter sig efter de foregående vokaler.
  form-by-next-sound: Formen $1 er valgt, så den passer til den første lyd i næste ord.
  form-by-previous-sound: Formen $1 er valgt, så den passer til lyden lige foran.
  stem-changes: $1 ændrer sig inde i ordet og ikke kun i endelsen, så formerne må læres en for en.
  contraction: Når $1 møder $2, smelter de sammen til ét ord.
  polite-you: $1 er en respektfuld tiltale, for eksempel til en fremmed eller en ældre.
  polite-ending: $1 viser høflighed over for lytteren uden at ændre betydningen.
  honorific-form: $1 viser respekt for den, der tales om. Brug det ikke om dig selv.
  humble-form: Med $1 taler man beskedent om sig selv og sine og viser dermed den anden respekt.
  kin-term-as-pronoun: Man kalder folk ved et ord, der passer til deres alder og ens forhold til dem, her $1.
  subject-in-verb: Verbets form viser allerede, hvem der er tale om, så et pronomen tilføjes kun for at fremhæve.
  left-unsaid: Det, der fremgår af situationen, er underforstået.
  no-verb-be: Her er der ikke brug for et ord for at være. De to dele stilles bare ved siden af hinanden.
  time-from-context: Verbet bøjes ikke i tid. Tidsord eller situationen viser, hvornår det sker.
  impersonal-no-subject: Sætningen beskriver en situation, hvor ingen handler, så den har ikke noget subjekt.
  no-linker-needed: Sætningerne står bare side om side. Rækkefølgen og meningen viser, hvordan de hænger sammen.
  verb-singular-before-subject: Et verbum foran sit subjekt står i ental, uanset hvor mange der er tale om. Det bøjes kun i køn.
  number-opposite-gender: Tallene fra tre til ti har hunkønsendelse ved et hankønsord og mister den ved et hunkønsord.
  subjunctive-for-future: Efter $1 står noget, der endnu ikke er sket, i konjunktiv og ikke i almindelig nutid eller fremtid.
  form-of-word: "$1 har en særlig form til denne brug: $2."
  person-ending-on: Her sættes den endelse, der viser personen, på $1.
  subject-as-owner: I denne slags ledsætning markeres subjektet som en ejer, og verbet får den tilsvarende ejeendelse.
  neutral-degree-word: Et adjektiv alene antyder en sammenligning. $1 gør det til et neutralt udsagn og behøver ikke at betyde meget.
  sums-up-before-verb: $1 sammenfatter alle de personer, ting eller tilfælde, der er nævnt før, og står foran verbet.
  result-reachable: Mellem en handling og dens resultat fortæller $1, om resultatet kan opnås.
  verb-partner-position: En forstavelse eller et ord, der hører fast til verbet, står normalt lige foran det. En nægtelse, et fremhævet ord eller en opfordring sender det om bagved.
  verb-marks-definite-object: "Verbet har to sæt endelser: et til bestemt objekt og et til andre objekter eller intet objekt."
  word-needed: Denne konstruktion kan ikke undvære $1.
  word-not-needed: De andre ord er nok, så $1 er et ord for meget.
  fixed-pair: "$1 og $2 hører sammen: Det ene kræver det andet."
  fixed-expression: $1 er et fast udtryk. Lær det som en helhed uden at ændre ordene eller deres rækkefølge.
  verb-takes-preposition: $1 forbindes med det følgende ved hjælp af $2. Lær de to sammen.
  verb-takes-direct-object: $1 tager sit objekt direkte, uden noget ord imellem.
  word-for-this-sense: I denne betydning hedder det $1. Det lignende $2 bruges i andre situationer.
  form-needed: Denne konstruktion kræver den form, der kaldes $1.
  form-matches-speaker: Dette ord afhænger af, hvem der taler, for eksempel en mand eller en kvinde.
  form-matches-listener: "Formen skal passe til dem, man taler til: deres køn, deres antal, og hvor godt man kender dem."
  negation-with: $1 gør denne slags sætning nægtende.
  negation-around-verb: "Nægtelsen har to dele: $1 står før verbet og $2 efter."
  question-with: Med $1 bliver et udsagn til et spørgsmål, der besvares med ja eller nej.
  question-by-intonation: Et spørgsmål kan have samme ordstilling som et udsagn. Kun tonefaldet eller spørgsmålstegnet viser forskellen.
  question-by-alternatives: Man spørger ved at nævne den bekræftende og den nægtende form sammen, som i $1.
  have-with: "$1 fortæller, at nogen har noget: Ejeren er subjekt, og tingen er objekt."
  have-as-existence: For at sige, at nogen har noget, siger man med $1, at tingen findes hos ejeren.
  existence-with: $1 fortæller, at noget findes eller er et sted.
  absence-with: $1 fortæller, at noget ikke er der, eller at nogen ikke har det.
  like-with: Ved $1 er personen subjekt, og det, personen kan lide, er objekt.
  liked-thing-is-subject: Ved $1 er subjektet det, man kan lide eller ønsker, og ikke den person, der har det sådan.
  want-with: $1 fortæller, hvad nogen vil have eller gøre.
  command-form: Brug verbets bydeform til at sige, hvad nogen skal gøre. Personen behøver ikke at blive nævnt.
  negative-command-with: Brug $1 til at sige, at nogen ikke skal gøre noget.
  suggestion-with: Med $1 foreslår man at gøre noget sammen.
  ability-with: $1 fortæller, at nogen er i stand til noget.
  skill-or-possibility: $1 bruges om noget, man har lært, og $2 om det, omstændighederne tillader.
  past-with: $1 viser, at handlingen allerede er sket.
  past-negation-with: Brug $1 til at sige, at noget ikke skete.
  future-with: $1 viser, at handlingen ligger i fremtiden.
  plan-with: $1 fremstiller en handling som noget, nogen har tænkt sig at gøre.
  progressive-with: $1 viser, at handlingen er i gang på det tidspunkt, der tales om.
  simple-form-for-progress: Den almindelige verbalform bruges også om noget, der er i gang. Et tidsord kan gøre det tydeligt.
  adverb-with: $1 gør en beskrivelse til en måde at gøre noget på.
  comparative-with: $1 viser, at den ene har mere af en egenskab end den anden.
  than-with: $1 markerer det, noget sammenlignes med.
  superlative-with: $1 udpeger den, der har mest af en egenskab.
  equality-with: $1 fortæller, at to personer eller ting har en egenskab i samme grad.
  necessity-with: $1 fortæller, at noget skal gøres.
  advice-with: $1 fremstiller en handling som en god idé snarere end en pligt.
  reason-with: $1 markerer grunden. Den anden del fortæller, hvad den forklarer.
  contrast-with: $1 forbinder to tanker, når den anden går imod det, den første lægger op til.
  consequence-with: $1 fører fra en kendsgerning til det, der følger af den.
  request-with: $1 gør en ordre til en høflig anmodning.
  experience-with: $1 handler om, hvorvidt noget er sket på et eller andet tidspunkt i nogens liv.
  already-with: $1 fortæller, at noget er sket nu, måske tidligere end ventet.
  still-with: $1 fortæller, at en situation fortsætter uændret.
  not-yet-with: $1 bruges, når noget ikke er sket endnu, men stadig ventes.
  that-clause-with: $1 gør et helt udsagn til det, nogen siger, mener eller ved.
  when-with: $1 gør én begivenhed til tidspunktet for en anden.
  relative-with: $1 knytter en beskrivende ledsætning til et substantiv og er med til at vise, hvem eller hvad der menes.
  relative-word-form: Det henførende pronomen retter sig efter substantivet, men får sin kasus fra rollen i sin egen sætning.
  relative-by-verb-form: Med verbalformen $1 kan en hel sætning beskrive et substantiv uden henførende pronomen.
  relative-correlative: $1 indleder en beskrivende ledsætning, og $2 viser tilbage til den i hovedsætningen.
  condition-with: $1 markerer en betingelse, der faktisk kan blive opfyldt. Den anden sætning angiver følgen.
  unless-with: $1 markerer det eneste tilfælde, hvor hovedudsagnet ikke gælder.
  as-long-as-with: $1 fortæller, at én ting gælder, så længe en anden gør det.
  background-and-event: $1 viser, hvad der var i gang, og $2 det, der skete imens.
  before-with: "$1 markerer den senere handling: Hovedbegivenheden sker før den."
  after-with: $1 markerer den handling, der afsluttes først. Hovedbegivenheden sker bagefter.
  purpose-with: "$1 markerer formålet med handlingen: det, nogen håber at opnå."
  purpose-for-other-with: "$1 markerer et formål med sit eget subjekt: Nogen handler, for at noget andet kan ske."
  reported-tense-shifts: Når man gengiver noget, der blev sagt tidligere, rykker verbet et skridt tilbage i tid.
  reported-tense-stays: Gengivne ord beholder den tid, som taleren oprindelig brugte.
  indirect-question-with: $1 markerer et spørgsmål, der står inde i en anden sætning.
  indirect-question-order: Et spørgsmål inde i en anden sætning har ordstilling som en ledsætning og ikke som et direkte spørgsmål.
  ask-someone-with: $1 markerer den handling, som en anden bliver bedt om eller får besked på.
  duration-with: $1 angiver, hvor længe noget varer.
  since-with: $1 regner tiden, fra noget begyndte, og frem til nu.
  past-habit-with: $1 fortæller, hvad der jævnligt skete før i tiden og måske ikke sker mere.
  start-stop-with: $1 føjes til en handling for at sige, at den begynder, fortsætter eller holder op.
  become-with: $1 viser overgangen til en ny tilstand.
  passive-with: Med $1 handler sætningen om, hvad der gøres ved nogen eller noget. Den, der handler, kan udelades.
  agent-with: $1 markerer, hvem der udfører handlingen, når sætningen handler om den, det går ud over.
  people-in-general-with: $1 bruges om, hvad folk i almindelighed gør, uden at nævne nogen bestemt.
  possibility-with: $1 fremstiller noget som muligt, men ikke sikkert.
  deduction-with: $1 markerer en slutning, som taleren drager af det foreliggende.
  seeming-with: $1 gengiver et indtryk uden at påstå, at det er en kendsgerning.
  too-much-with: $1 fortæller, at noget går ud over det passende.
  enough-with: $1 fortæller, at noget når op på det nødvendige.
  although-with: $1 indrømmer en kendsgerning, mens hovedudsagnet gælder alligevel.
  unreal-condition-with: $1 markerer en betingelse, der kun er tænkt og ikke svarer til virkeligheden.
  unreal-result-with: $1 viser, hvad der ville ske, hvis tingene var anderledes.
  past-form-for-unreal: Datidsformen viser her afstand til virkeligheden og ikke fortid.
  wish-with: $1 udtrykker et ønske om, at tingene var anderledes, end de er.
  unreal-past-with: Med $1 forestiller man sig en fortid, der ikke fandt sted, og som ikke kan ændres nu.
  should-have-with: $1 ser tilbage på, hvad der havde været rigtigt, og antyder, at det gik anderledes.
  have-done-with: $1 viser, at subjektet sørger for arbejdet, mens en anden udfører det.
  causative-with: $1 viser, at en person eller ting får en anden til at gøre noget.
  permission-with: $1 viser, at nogen har lov til noget.
  degree-result-with: $1 forbinder en høj grad af noget med den følge, det får.
  the-more-with: $1 markerer én ændring, og $2 markerer en anden, der følger med den.
  in-step-with: $1 viser, at én ting ændrer sig i takt med en anden.
  earlier-past-with: $1 viser, at dette allerede var sket før et andet tidspunkt i fortiden.
  as-soon-as-with: $1 viser, at én begivenhed følger straks efter en anden.
  until-with: $1 markerer det punkt, som noget fortsætter frem til.
  empty-negative: Ved $1 får verbet en nægtelse, der hører til konstruktionen og ikke nægter noget.
  not-only-with: $1 viser, at det første ikke er det hele, og $2 tilføjer noget mere.
  either-or-with: $1 opstiller muligheder, hvoraf den ene skal gælde.
  neither-nor-with: Med $1 udelukkes de nævnte muligheder en efter en.
  whose-with: $1 beskriver en person eller ting ved noget, der tilhører den.
  where-clause-with: $1 beskriver et sted ved det, der sker der.
  extra-information: Denne del giver en oplysning i forbifarten. Den er ikke nødvendig for at vide, hvem eller hvad der menes.
  instead-with: $1 markerer det, der opgives til fordel for noget andet.
  without-doing-with: $1 markerer en handling, der udebliver, mens hovedhandlingen finder sted.
  preference-with: $1 vejer to muligheder mod hinanden og viser, hvilken der foretrækkes.
  hearsay-with: $1 gengiver, hvad der siges eller menes, uden at stå inde for det.
  demand-takes-form: Det, der anbefales eller kræves, er endnu ikke virkelighed, så verbet får den form, der kaldes $1.
  whereas-with: $1 stiller to forhold op ved siden af hinanden for at vise forskellen.
  despite-with: $1 markerer en hindring, der ikke ændrer udfaldet.
  even-if-with: $1 opstiller et tænkt tilfælde og siger, at udfaldet ville være det samme.
  single-out-with: "$1 fremhæver ét led i sætningen: netop dette og intet andet."
  lead-up-with: Delen med $1 skaber en forventning, og resten af sætningen leverer pointen.
  no-matter-with: "$1 lader graden eller valget stå åbent: Udfaldet er altid det samme."
  whether-or-not-with: $1 dækker begge muligheder og siger, at ingen af dem ændrer udfaldet.
  mixed-condition: Betingelsen handler om en tænkt fortid, og følgen fortæller, hvordan det så ville være nu.
  past-deduction-with: Med $1 slutter man fra det, man ved nu, til det, der sandsynligvis er sket.
  accompanying-with: $1 markerer en handling eller tilstand, der ledsager hovedhandlingen.
  shared-subject: Denne korte sætning har ikke sit eget subjekt. Den deler subjekt med hovedverbet.
  action-as-noun-with: $1 gør en handling til et substantiv, så den kan være subjekt eller objekt.
  formal-link-with: $1 er en formel måde at angive grunden til et udsagn på, eller hvad det drejer sig om.
  tendency-with: $1 fortæller, at noget ofte sker, uden at påstå, at det altid gør.
  partial-denial-with: $1 nægter kun en del af en påstand eller én tolkning af den. Resten kan godt være sandt.
  provided-with: "$1 stiller et krav: Aftalen gælder kun, hvis det bliver opfyldt."
  in-case-with: $1 markerer noget, der kan ske, og som det er værd at være forberedt på.
  otherwise-with: $1 indleder det, der vil ske, hvis man ikke gør som sagt.
  only-after-with: $1 understreger, at noget sker på det tidspunkt og ikke før.
  as-if-with: $1 sammenligner situationen med en, der kun er tænkt.
  just-as-with: "$1 drager en parallel: Det, der gælder i det ene tilfælde, gælder også i det andet."
  let-alone-with: "$1 forbinder to tilfælde: Når selv det ene er tvivlsomt, er det andet udelukket."
  far-from-with: $1 afviser en beskrivelse og antyder, at det modsatte er tættere på sandheden.
  not-so-much-with: $1 vejer to beskrivelser mod hinanden og vælger den ene fra til fordel for den mere præcise.
  double-negative: To nægtelser ophæver her hinanden og giver en forsigtig eller spids bekræftelse.
  understatement-with: $1 siger det tørt og lader lytteren forstå noget langt stærkere.
  rhetorical-question: Dette spørgsmål kræver ikke noget svar. Pointen er, at svaret giver sig selv.
  parallel-halves: De to halvdele er bygget ens, så de ord, der er forskellige, træder frem.
  formal-duty-with: I formelle tekster fastslår $1, hvad nogen har pligt til.
  formal-right-with: I formelle tekster fastslår $1, hvad nogen har ret til.
  remote-condition-with: $1 opstiller formelt et tilfælde, der er usandsynligt, men muligt.
  extent-with: $1 handler om, i hvor høj grad noget gælder, og ikke om, hvorvidt det gør.
  deny-inference-with: $1 lader en kendsgerning stå, men afviser den slutning, man kunne drage af den.
  soften-with: $1 gør et udsagn mindre direkte og giver plads til den andens synspunkt.
  tactful-refusal-with: $1 fremstiller et afslag som noget beklageligt eller uundgåeligt snarere end som uvilje.
  literary-form: $1 hører til i formelt eller litterært sprog. I daglig tale bruger man en enklere form.
  foreshadow-with: $1 ser fra et tidspunkt i fortiden frem mod det, der endnu skulle ske.
  nested-clauses: Den ene sætning ligger inde i den anden. De har hver sin ordstilling og fungerer som ét led i den større.
  were-it-not-with: Med $1 tænker man én ting væk for at vise, at den gjorde hele forskellen.
  on-the-verge-with: $1 placerer os i øjeblikket, lige før noget sker.
  nearly-with: $1 fortæller, at noget var tæt på at ske, men ikke skete.
  repeat-left-out: Ord, der blot ville blive gentaget, udelades. Lytteren henter dem fra den anden halvdel.
  stand-in-word: $1 står i stedet for ord, der allerede er sagt, så de ikke skal gentages.
  former-latter-with: $1 viser tilbage til den første af to nævnte ting og $2 til den anden.
  respectively-with: "$1 parrer to opremsninger led for led: den første med den første, den anden med den anden."
  concede-return-with: $1 indrømmer noget, og $2 vender tilbage til det, taleren egentlig vil sige.
  all-the-more-with: $1 fortæller, at en bestemt grund gør noget endnu stærkere, end det ellers ville være.
