labels:
  DEFINITE: bestemt
  INDEFINITE: ubestemt
  SINGULAR: entall
  PLURAL: flertall
  DUAL: totall
  MASCULINE: hankjønn
  FEMININE: hunkjønn
  NEUTER: intetkjønn
  COMMON_GENDER: felleskjønn
  ANIMATE: levende
  INANIMATE: ikke levende
  NOUN_CLASS: substantivklasse
  CLASSIFIER: telleord
  FIRST_PERSON: første person
  SECOND_PERSON: andre person
  THIRD_PERSON: tredje person
  INCLUSIVE: deg medregnet
  EXCLUSIVE: deg ikke medregnet
  SUBJECT: subjekt
  OBJECT: objekt
  TOPIC: tema
  FOCUS: fokus
  EMPHASIS: ettertrykk
  CONTRAST: kontrast
  NOMINATIVE: nominativ
  ACCUSATIVE: akkusativ
  GENITIVE: genitiv
  DATIVE: dativ
  INSTRUMENTAL: instrumentalis
  LOCATIVE: lokativ
  PREPOSITIONAL: preposisjonskasus
  ABLATIVE: ablativ
  VOCATIVE: tiltaleform
  PARTITIVE: partitiv
  ERGATIVE: utøverform
  OBLIQUE: oblik form
  COMITATIVE: sammen med
  ABESSIVE: uten
  INESSIVE: inne i
  ELATIVE: ut av
  ILLATIVE: inn i
  ADESSIVE: på, ved
  ALLATIVE: til, mot
  SUPERESSIVE: på
  SUBLATIVE: opp på
  DELATIVE: ned fra, om
  ESSIVE: som
  TRANSLATIVE: bli til
  TERMINATIVE: helt til
  POSSESSIVE: eieform
  CONSTRUCT: bundet substantivform
  EZAFE: bindevokal
  PRESENT: presens
  PAST: fortid
  FUTURE: fremtid
  PERFECT: perfektum
  PAST_PERFECT: pluskvamperfektum
  IMPERFECT: pågående fortid
  AORIST: enkel fortid
  PROGRESSIVE: pågående
  HABITUAL: vane
  PERFECTIVE: fullført
  IMPERFECTIVE: pågående eller gjentatt
  EXPERIENTIAL: tidligere erfaring
  RESULTATIVE: resultat
  DURATIVE: varig tilstand
  CHANGE_OF_STATE: ny situasjon
  DIRECTIONAL: retning
  INDICATIVE: indikativ
  SUBJUNCTIVE: konjunktiv
  CONDITIONAL: kondisjonalis
  IMPERATIVE: imperativ
  JUSSIVE: jussiv
  OPTATIVE: ønske
  VOLITIONAL: hensikt
  NECESSITATIVE: nødvendighet
  POTENTIAL: evne
  EVIDENTIAL: gjenfortalt eller utledet
  PRESUMPTIVE: antakelse
  INFINITIVE: infinitiv
  SUPINE: supinum
  STEM: stamme
  PARTICIPLE: partisipp
  GERUND: gerundium
  CONVERB: bindende verbform
  VERBAL_NOUN: verbalsubstantiv
  ATTRIBUTIVE: beskrivende form
  ADVERBIAL: adverbform
  PASSIVE: passiv
  CAUSATIVE: få til, la
  REFLEXIVE: refleksiv
  RECIPROCAL: hverandre
  APPLICATIVE: gjort for noen
  ACTOR_VOICE: utøver i fokus
  OBJECT_VOICE: objekt i fokus
  LOCATIVE_VOICE: mål i fokus
  COMPARATIVE: mer
  SUPERLATIVE: mest
  FAMILIAR: uformelt
  POLITE: høflig
  HONORIFIC: respektfullt
  HUMBLE: ydmykt
  SOFTENER: dempende ord
  QUESTION: spørsmål
  RELATIVE: som
  LINKER: bindeord
  QUOTATIVE: sitatord
  NOMINALIZER: danner substantiv
  NEGATIVE: nektelse
  AUXILIARY: hjelpeverb
  COPULA: å være
  PLACEHOLDER: plassholder
  IMPERSONAL: upersonlig
  PARTICLE: partikkel
  PART: andre del

notes:
  subject-first: Subjektet står vanligvis først i setningen, så lytteren straks vet hvem eller hva det gjelder.
  subject-before-verb: "Subjektet står foran verbet: først hvem eller hva, så hva de gjør."
  subject-after-verb-second: Når noe annet innleder setningen, beholder verbet andreplassen, og subjektet flyttes bak det.
  subject-after-verb: Verbet kommer først, og så følger subjektet, som sier hvem eller hva det gjelder.
  subject-after-verb-in-question: I spørsmål flyttes subjektet bak verbet, eller bak hjelpeverbet hvis det finnes et.
  subject-before-complement: Nevn først personen eller tingen, og si så hva eller hvordan den er.
  subject-after-complement: Beskrivelsen kommer først, og så følger personen eller tingen den gjelder.
  new-subject-last: Et subjekt som er nytt for lytteren, spares til slutt.
  existing-thing-after-verb: Når du vil si at noe finnes, kommer verbet først og tingen etterpå.
  placeholder-subject: $1 fyller subjektets plass ved siden av verbet, men viser ikke til noe.
  verb-after-subject: "Verbet kommer etter subjektet: først hvem eller hva, så hva de gjør eller er."
  verb-second: I en hovedsetning står verbet på andre plass, uansett hvilket ledd som kommer først.
  verb-last: Verbet avslutter setningen. Hvem, hva, hvor og når står foran det.
  verb-last-after: Etter $1 venter verbet til slutten av leddsetningen.
  verb-last-in-subclause: I en leddsetning står verbet til slutt.
  verb-first: "Verbet innleder vanligvis setningen: først hva som skjer, så hvem det gjelder."
  verb-first-no-subject: Her nevnes ikke noe subjekt, så setningen kan begynne rett på verbet.
  verb-first-after-clause: Den innledende leddsetningen fyller førsteplassen, så verbet i hovedsetningen kommer rett etter.
  verb-first-in-question: Når verbet står først, varsler det et spørsmål som kan besvares med ja eller nei.
  verb-first-in-command: En oppfordring begynner med verbet, så lytteren straks hører hva som skal gjøres.
  verb-after-question-word: Spørreleddet står først, og verbet kommer rett etter.
  verb-after-opener: Det første leddet gir utgangspunktet, og så følger verbet, som sier hva som skjer.
  verb-after-linker: Bindeordet innleder setningen, og verbet følger som i en vanlig fortellende setning.
  verb-before-object: Først kommer verbet, så ordene som utfyller det.
  verb-after-object: Ordene som utfyller verbet, kommer først, og så følger verbet.
  verb-before-clause: Verbet kommer først og leder over til leddsetningen som fullfører tanken.
  verb-before-new-subject: Når setningen presenterer noen eller noe nytt, kommer verbet først og leder opp til det.
  verb-before-subject-after: Når setningen begynner med $1, flyttes verbet foran subjektet.
  verb-first-in-condition: Når verbet står først, viser det at setningen er en betingelse. Da trengs ikke noe bindeord.
  verb-after-experiencer: Først kommer den som føler, trenger eller har noe, så verbet.
  second-verb-last: Bare den første delen av verbet står tidlig. Resten kommer sist i setningen.
  second-verb-follows: Det første verbet går foran, og delen som utfyller betydningen, kommer etter.
  helper-before-verb: Hjelpeverbet står foran verbet som uttrykker handlingen.
  helper-after-verb: Handlingen nevnes først. Så følger hjelpeverbet, som uttrykker tid, evne, behov eller holdning.
  main-verb-before-helper: Verbet som uttrykker handlingen, står foran hjelpeverbet.
  verbs-together: Delene av verbet står side om side og fungerer som en enhet.
  verbs-in-time-order: Flere verb på rad følger hendelsesforløpet. Det som skjer først, sies først.
  result-after-verb: Handlingen kommer først, og så følger ordet for resultatet eller retningen.
  object-after-verb: "Objektet står etter verbet: først handlingen, så hvem eller hva den er rettet mot."
  object-before-verb: "Objektet står foran verbet: først hvem eller hva handlingen er rettet mot, så handlingen."
  object-between-verbs: De to delene av verbet danner en ramme, og objektet står inni den.
  object-after-subject: Den som handler, nevnes vanligvis før den eller det handlingen er rettet mot.
  object-after-receiver: Si først hvem som får noe, så hva de får.
  object-before-receiver: Nevn først det som gis, så hvem eller hva det går til.
  object-before-verb-with: $1 flytter objektet foran verbet, som så sier hva som gjøres med det.
  receiver-before-object: Mottakeren nevnes før det som gis, vises eller fortelles.
  receiver-after-object: Nevn først tingen, så personen som får den.
  receiver-after-verb: Personen handlingen er rettet til, står etter verbet.
  receiver-before-verb: Personen handlingen er rettet til, nevnes før verbet.
  pronoun-before-verb: Et kort, trykklett pronomen står foran verbet, også der et substantiv ville stått etter.
  pronoun-attached-after-verb: Ved denne verbformen står et kort pronomen etter verbet og hekter seg på det.
  pronoun-early: Et kort pronomen viser til noe kjent og kommer derfor tidlig, før de nye opplysningene.
  clitic-second: Korte, trykklette ord kan ikke innlede en setning. De står rett etter det første ordet eller leddet.
  clitic-cluster: Korte, trykklette ord støtter seg på ordet foran og står i en fast rekkefølge.
  complement-after-verb: Det noen eller noe er eller blir, står etter verbet.
  complement-before-verb: Det noen eller noe er eller blir, står foran verbet.
  complement-after-subject: Beskrivelsen kommer etter personen eller tingen den gjelder.
  complement-first: Beskrivelsen innleder setningen, fordi den er det viktigste taleren har å si.
  complement-after-object: Nevn først objektet, så hva det er, blir eller kalles.
  topic-first: Setningen nevner først hva den handler om, og sier så noe om det.
  topic-before-comment: Temaet kommer før det som sies om det, selv når andre ord setter rammen først.
  subject-after-topic: Temaet setter rammen, og subjektet sier så hvem eller hva det gjelder innenfor den.
  focus-before-verb: Den nye eller viktigste opplysningen står rett foran verbet.
  verb-after-focus: Verbet kommer rett etter ordene som har hovedtrykket.
  focus-last: Det kjente kommer tidlig, og det nye eller viktige spares til slutt.
  emphasis-first: Et ledd som settes først, får ekstra vekt eller stilles opp mot noe annet.
  experiencer-first: Den som føler, trenger eller har noe, står først uten å være grammatisk subjekt.
  experiencer-before-verb: Personen det gjelder, nevnes før ordet for det vedkommende føler, trenger eller har.
  experiencer-after-verb: Først kommer følelsen, behovet eller tilstanden, så personen det gjelder.
  thing-after-experiencer: Personen nevnes først, og så følger det vedkommende har, liker eller trenger.
  doer-after-verb: Den som utfører handlingen, står etter verbet, selv når setningen handler om noe annet.
  doer-before-verb: Den som utfører handlingen, står foran verbet, selv uten å være grammatisk subjekt.
  time-first: Et tidsuttrykk kan innlede setningen og sette rammen for alt som følger.
  time-before-verb: Angi tiden først, og si så hva som skjer, eller hvordan noe er.
  time-after-verb: Tiden står etter verbet, med mindre den flyttes frem for å sette rammen.
  time-after-subject: Tiden kommer tidlig, rett etter personen eller tingen setningen handler om.
  time-before-place: Når begge er med, står tid vanligvis foran sted.
  frequency-before-verb: Småord som sier hvor ofte noe skjer, eller om det har skjedd ennå, står foran hovedverbet.
  frequency-after-verb: Småord som sier hvor ofte noe skjer, eller om det har skjedd ennå, står etter det bøyde verbet.
  duration-after-verb: Hvor lenge eller hvor mange ganger noe skjer, sies etter verbet.
  place-first: Et sted kan innlede setningen og sette rammen for det som finnes eller skjer der.
  place-after-verb: Verbet kommer først, og så følger stedet, som sier hvor, hvor hen eller hvor fra.
  place-before-verb: Hvor, hvor hen eller hvor fra sies før verbet.
  place-before-time: "Sted står vanligvis foran tid: først hvor, så når."
  place-after-subject: Nevn først personen eller tingen, og si så hvor.
  destination-after-verb: Stedet der noen eller noe havner, står etter verbet, som resultatet av handlingen.
  manner-after-verb: Nevn først handlingen, og legg så til hvordan, hvorfor, hvor mye eller med hvem.
  manner-before-verb: Hvordan, hvorfor, hvor mye eller med hvem sies før verbet.
  manner-after-object: Verbet og objektet holder sammen, og omstendighetene kommer etter dem.
  manner-after-subject: Når verbet er utelatt, kommer ordene som sier hvordan, rett etter subjektet.
  manner-first: En årsak eller omstendighet kan innlede setningen, som bakgrunn for det som følger.
  detail-before-description: Ord som graderer eller avgrenser en beskrivelse, står foran den.
  detail-after-description: Først kommer beskrivelsen, så ordene som graderer eller avgrenser den.
  detail-between-verbs: Opplysninger om handlingen står inni rammen som de to delene av verbet danner.
  coverb-before-verb: Leddet med $1 legger grunnlaget og står derfor foran hovedhandlingen eller beskrivelsen.
  standard-before-adjective: Nevn først det du sammenligner med, så egenskapen som sammenlignes.
  standard-after-adjective: Nevn først egenskapen, så det du sammenligner med.
  comparison-first: Når to ting endrer seg i takt, begynner hver halvdel med ordene som uttrykker mer eller mindre.
  long-phrase-last: Et langt ledd eller en tilføyelse kan vente til slutt, så kjernen i setningen holdes samlet.
  question-word-first: Spørreordet innleder setningen, så lytteren straks vet hva det spørres om.
  question-word-in-place: Spørreordet flyttes ikke frem. Det står der svaret ville stått.
  question-word-before-verb: Spørreordet står rett foran verbet, der hovedtrykket ligger.
  question-particle-first: $1 innleder setningen og gjør den til et spørsmål.
  question-particle-last: $1 til slutt viser at det er et spørsmål. De andre ordene står i vanlig rekkefølge.
  question-particle-after-focus: $1 lager et spørsmål og står rett etter ordet det spørres om.
  negation-before-verb: Nektelsen står foran verbet den gjelder.
  negation-after-verb: Nektelsen står etter det bøyde verbet.
  negation-before-verb-in-subclause: I en leddsetning står nektelsen foran verbet.
  negation-before-denied: Nektelsen står rett foran den delen den gjelder.
  negation-after-denied: Nevn først tingen eller egenskapen, og sett nektelsen etter.
  negation-first: Nektelsen innleder setningen og gjelder det som følger.
  negation-last: Nektelsen står til slutt og gjelder det som er sagt foran.
  verb-after-negation: Nektelsen kommer først, og så følger verbet den gjelder.
  adverb-before-verb: Et småord som avgrenser eller farger utsagnet, står foran handlingen eller beskrivelsen.
  adverb-after-verb: Et småord som avgrenser eller farger utsagnet, står etter det bøyde verbet.
  comment-first: Et ord som viser hva taleren mener om hele utsagnet, kan stå først.
  particle-first: $1 innleder setningen og varsler hva slags budskap som kommer.
  particle-second: $1 kan ikke innlede en setning. Det står etter det første ordet eller leddet.
  particle-last: $1 står til slutt og farger alt som er sagt foran.
  particle-before-focus: $1 står rett foran ordene det fremhever. Flytter du det, endres betydningen.
  particle-after-focus: $1 står rett etter ordene det fremhever. Flytter du det, endres betydningen.
  marker-before-verb: $1 står foran verbet og viser når handlingen skjer, eller hvor langt den er kommet.
  marker-after-verb: $1 står etter verbet og viser om handlingen er avsluttet, pågår eller ennå ikke har skjedd.
  response-first: En hilsen, en reaksjon eller et kort svar står først, utenfor setningen som følger.
  address-first: Når du nevner lytteren først, fanger du oppmerksomheten. Navnet står utenfor selve setningen.
  address-last: Navnet på lytteren kan legges til på slutten, når budskapet er sagt.
  courtesy-before-verb: Høflighetsordet står foran verbet og gjør oppfordringen mildere fra starten av.
  courtesy-last: Et høflighetsord til slutt gjør hele setningen høflig.
  tag-last: Et kort spørsmål på slutten inviterer lytteren til å si seg enig.
  aside-after-phrase: Et innskudd står etter ordene det kommenterer. Setningen ville vært fullstendig uten det.
  fragment-alone: Et kort svar eller utrop trenger ingen hel setning. Resten går frem av situasjonen.
  linker-first: Bindeordet innleder setningen og viser hvordan den henger sammen med resten.
  linker-last: Bindeordet avslutter leddsetningen og knytter den til resten av setningen.
  linker-between-clauses: Dette ordet står mellom to sidestilte setninger og binder dem sammen. Hver beholder sin ordstilling.
  linker-opens-sentence: Et bindeord i starten knytter utsagnet til det som er sagt før.
  linker-after-subject: Dette bindeordet står inne i setningen, etter personen eller tingen det er snakk om.
  linker-after-verb: Dette bindeordet står etter verbet i stedet for å innlede setningen.
  linker-before-verb: Dette bindeordet står foran handlingen eller beskrivelsen det innfører.
  linker-takes-first-place: $1 fyller førsteplassen i setningen, så verbet kommer rett etter.
  correlative-opens-main: $1 viser tilbake til setningen foran og innleder det som følger av den.
  relative-word-first: Ordet som viser tilbake til substantivet, innleder relativsetningen, uansett hvilken rolle det har der.
  opener-first: $1 innleder setningen, uansett hvilken rolle det har der, og tar med seg ordene som hører til.
  relative-after-noun: Nevn først personen eller tingen. Setningen som beskriver den, kommer etter.
  relative-before-noun: Hele den beskrivende setningen kommer først, og så følger substantivet den beskriver.
  clause-before-main: Setningen som gir bakgrunnen, kommer først og leder opp til hovedpoenget.
  clause-after-main: Hovedpoenget kommer først, og så følger denne setningen, som forklarer eller utfyller det.
  content-before-verb: Det som sies, tenkes eller ønskes, kommer først, og så følger verbet som gjengir det.
  content-after-verb: Det som sies, tenkes eller ønskes, står etter verbet som innleder det.
  quotative-after-quote: $1 avslutter ordene eller tankene som gjengis, som et muntlig anførselstegn.
  converb-before-main: Dette verbet avslutter setningen i en bindende form, som varsler at hovedhandlingen kommer etterpå.
  infinitive-last: Infinitiven står sist i sin gruppe, etter alle ordene som hører til den.
  infinitive-first: Denne verbformen trenger ikke eget subjekt. Den står først i sin gruppe, og resten følger etter.
  reporting-verb-after-quote: Etter et sitat står ytringsverbet foran den som snakker.
  subject-after-particle: $1 kan ikke ha et verb rett etter seg. Subjektet kommer først, som substantiv eller påhengt pronomen.
  verb-after-clitics: Korte, trykklette ord tar først sin faste plass, og verbet kommer etter dem.
  adjective-before-noun: Et beskrivende ord står foran substantivet.
  adjective-after-noun: Substantivet kommer først, og så følger ordet som beskriver det.
  word-before-noun: $1 står foran substantivet det hører til.
  word-after-noun: $1 står etter substantivet det hører til.
  word-before-word: Når de brukes sammen, står $1 foran $2.
  owner-before-thing: Eieren nevnes først, så det som eies.
  owner-after-thing: Tingen nevnes først, så hvem den tilhører.
  definite-known: $1 viser at lytteren vet hvilken person eller ting det er snakk om.
  indefinite-new: $1 innfører noen eller noe som lytteren ikke kjenner til ennå.
  definite-ending: En endelse, ikke et eget ord, viser at det er snakk om noe bestemt og kjent.
  definite-for-general: Et substantiv som står for en hel art eller et allment begrep, får bestemt form.
  definite-repeated: Når substantivet er bestemt, markeres også ordet som beskriver det, som bestemt.
  no-article: Et substantiv står uten artikkel når det betegner en rolle, et stoff eller en type og ikke en bestemt ting.
  partitive-amount: $1 angir en ubestemt mengde av noe, ikke det hele.
  article-agrees: Artikkelen retter seg etter substantivet.
  adjective-agrees: Et beskrivende ord bøyes etter personen eller tingen det beskriver.
  adjective-ending-after: Endelsen på et beskrivende ord avhenger av hva som står foran, her $1.
  adjective-is-verb: Et beskrivende ord kan selv fungere som verb, så det trengs ikke noe ord for å være.
  word-agrees-with: $1 retter seg etter $2 og endrer form sammen med det ordet.
  noun-gender: $1 er $2, og ordene som hører til, må rette seg etter det.
  noun-class-agrees: Substantivet $1 hører til en klasse, og ord som viser til det, får klassens kjennetegn.
  things-plural-as-singular: Når flertallet gjelder ting og ikke mennesker, står ordene som retter seg etter det, i entall.
  plural-form: Det er snakk om flere, så ordet står i flertall.
  plural-with: $1 viser at det er snakk om flere.
  word-never-changes: Brukt slik har $1 bare én form og bøyes ikke etter andre ord.
  doubling: Å si et ord to ganger kan uttrykke variasjon eller gjentakelse, eller forsterke eller dempe betydningen.
  singular-after-number: Et tall eller mengdeord sier allerede hvor mange, så substantivet står i entall.
  number-takes-form: Sammen med $1 får det som telles eller måles, formen som kalles $2.
  dual-for-two: Nøyaktig to personer eller ting har en egen form, forskjellig fra flertall.
  classifier-needed: Når du teller eller peker ut noe, legger du til et telleord, for eksempel $1.
  classifier-for-noun: "Hver type ting har sitt eget telleord: $1 hører til $2."
  preposition-takes-case: Etter $1 får substantivet og ordene som hører til, formen som kalles $2.
  postposition-takes-case: $1 står etter substantivet, som får formen som kalles $2.
  verb-takes-case: Personen eller tingen som utfyller $1, får formen som kalles $2. Lær dem sammen.
  subject-case: Subjektet får formen som kalles $1. Den viser rollen uansett hvor ordet står.
  object-case: Personen eller tingen handlingen er rettet mot, får formen som kalles $1.
  receiver-case: Den som blir gitt, vist eller fortalt noe, får formen som kalles $1.
  owner-case: Den som noe tilhører, får formen som kalles $1.
  experiencer-case: Den som føler, trenger eller har noe, får formen som kalles $1.
  complement-case: Ved dette verbet får det noen er eller blir, formen som kalles $1.
  location-case: For å si hvor noe er eller skjer, bruker du formen som kalles $1.
  destination-case: For å si hvor en bevegelse fører hen, bruker du formen som kalles $1.
  source-case: For å si hvor noe begynner eller kommer fra, bruker du formen som kalles $1.
  means-case: Redskapet, transportmiddelet eller den du gjør noe sammen med, får formen som kalles $1.
  time-case: Denne typen tidsuttrykk får formen som kalles $1.
  negation-case: I en nektende setning får det som mangler eller benektes, formen som kalles $1.
  address-form: Et navn eller en tittel får en egen form når du roper på eller tiltaler personen.
  specific-object-marked: Objektet markeres når det gjelder noe bestemt, men ikke når det kan være hvilket som helst.
  animate-object: Et objekt som er et menneske eller et dyr, markeres annerledes enn et som er en ting.
  whole-or-partial-object: Formen på objektet viser om handlingen omfatter det hele, eller om den er delvis eller uavsluttet.
  ergative-doer: Når et slikt verb uttrykker en fullført handling, får den som handler, en egen markering.
  topic-marker: $1 markerer hva setningen handler om. Resten sier noe om det.
  subject-marker: "$1 markerer subjektet: den som handler, finnes eller beskrives."
  object-marker: "$1 markerer objektet: personen eller tingen handlingen er rettet mot."
  receiver-marker: $1 markerer personen som får noe, eller som noe gjøres for.
  place-marker: $1 viser hvor noen eller noe er.
  action-place-marker: $1 viser hvor en handling foregår, ikke bare hvor noe befinner seg.
  destination-marker: $1 viser hvor en bevegelse fører hen.
  source-marker: $1 viser hvor noe begynner eller kommer fra.
  time-marker: $1 viser når noe skjer.
  means-marker: $1 markerer redskapet, transportmiddelet eller metoden som brukes.
  position-noun: $1 betegner en plassering og knyttes til et substantiv for å si nøyaktig hvor noe er.
  modifier-linker: $1 knytter en beskrivelse til ordet den beskriver.
  possession-with: $1 knytter eieren til det som eies.
  possessive-ending: En endelse på det som eies, viser hvem det tilhører.
  possessive-agrees: Eiendomsordet retter seg etter det som eies.
  own-possessive: Når eieren er subjekt i samme setning, bruker du $1.
  ezafe-link: En bindevokal på substantivet knytter det til beskrivelsen eller eieren som følger.
  construct-state: To substantiver danner en kjede, med tingen foran eieren. Bare det siste kan ha artikkel.
  pronoun-in-word: Her er pronomenet bygd inn i et annet ord i stedet for å stå alene.
  pronoun-repeats-noun: $1 viser til noen eller noe som også nevnes et annet sted i setningen. Her brukes begge deler.
  reflexive-verb: I denne betydningen står verbet sammen med $1, som viser tilbake til subjektet.
  inclusive-we: "Begge betyr talerens gruppe: $1 regner med lytteren, mens $2 holder lytteren utenfor."
  verb-agrees: Verbet bøyes etter subjektet.
  verb-agrees-gender: Denne verbformen viser også subjektets kjønn.
  verb-agrees-with-object: Her bøyes verbet etter det handlingen er rettet mot, ikke etter den som handler.
  verb-form-after: Etter $1 får verbet formen som kalles $2.
  verb-form-before: Foran $1 får verbet formen som kalles $2.
  plain-verb-with: Verbet som hører til $1, står i grunnformen, uten noe tillegg.
  one-verb-changes: Bare ett av verbene viser person og tid. Det andre har en fast form.
  verb-linker: $1 knytter et verb til ordet det avhenger av.
  auxiliary-forms-tense: Hjelpeverbet $1 danner sammen med hovedverbet formen som kalles $2.
  auxiliary-choice: "Hvert verb har sitt hjelpeverb i fortid: $1 tar $2."
  helper-carries-tense: Spørsmål og nektelser krever hjelpeverbet $1, som viser tiden i stedet for hovedverbet.
  negative-verb: $1 er et nektende verb. Det er verb og nektelse på én gang.
  negative-in-verb: Nektelsen er bygd inn i verbet, så det trengs ikke noe eget ord.
  negative-concord: $1 er ikke nok som nektelse alene. Verbet må også ha nektelse.
  single-negative: $1 gjør allerede setningen nektende, så det skal ikke være en nektelse til.
  split-verb: $1 er ett verb i to deler, som kan stå hver for seg i setningen.
  light-verb: $1 danner ett verb sammen med et annet ord. Det andre ordet bærer betydningen.
  compound-verb-nuance: Etter et annet verb mister $1 sin egen betydning og viser fullføring, retning eller hvem noe gjøres for.
  perfective-for-whole: Denne verbformen fremstiller handlingen som én avsluttet helhet.
  imperfective-for-ongoing: Denne verbformen fremstiller handlingen som pågående eller gjentatt, uten tanke på slutten.
  perfect-for-result: Denne formen ser tilbake på noe som har skjedd, og som fortsatt har betydning.
  present-for-habit: Denne verbformen forteller hva som skjer jevnlig eller gjelder generelt.
  present-for-future: Presens brukes om fremtiden når tiden går frem av resten av setningen.
  present-for-continuing: Noe som begynte tidligere og fortsatt pågår, står i presens.
  perfect-for-continuing: Noe som begynte tidligere og fortsatt pågår, står i perfektum, ikke presens.
  tense-matches-time: Verbformen må passe til tiden som resten av setningen angir.
  new-situation: $1 viser at situasjonen har endret seg. Nå er det annerledes enn før.
  lasting-state: $1 viser en tilstand som varer ved etter handlingen som førte til den.
  subjunctive-for-unreal: Verbet får en egen form når noe er ønsket, usikkert eller tenkt og ikke slås fast som et faktum.
  hearsay-form: Denne verbformen viser at taleren har hørt det eller sluttet seg til det, ikke sett det selv.
  linking-verb-form: Formen $1 knytter handlingen til neste verb, som viser tiden for begge.
  motion-verb-kind: Bevegelsesverb skiller mellom måter å reise på, eller mellom én tur og flere. Her trengs $1.
  actor-voice: Denne verbformen setter den som handler, i sentrum av setningen.
  object-voice: Denne verbformen setter den eller det handlingen er rettet mot, i sentrum av setningen.
  transitive-pair: $1 brukes når noe skjer av seg selv, og $2 når noen får det til å skje.
  be-for-identity: $1 knytter noen eller noe til hvem eller hva de er.
  be-for-state: $1 sier hvordan eller hvor noen eller noe er, ikke hva de er.
  animate-or-thing: Bruk $1 om levende vesener og $2 om ting.
  vowel-harmony: Vokalen i en endelse eller partikkel retter seg etter vokalene foran.
  form-by-next-sound: Formen $1 er valgt fordi den passer til første lyd i neste ord.
  form-by-previous-sound: Formen $1 er valgt fordi den passer til lyden rett foran.
  stem-changes: $1 endrer seg inni ordet, ikke bare på slutten, så lær formene én for én.
  contraction: Når $1 møter $2, smelter de sammen til ett ord.
  polite-you: $1 er en respektfull tiltale, for eksempel til fremmede eller eldre.
  polite-ending: $1 viser høflighet overfor lytteren uten å endre betydningen.
  honorific-form: $1 viser respekt for den du snakker om. Ikke bruk det om deg selv.
  humble-form: $1 omtaler deg og dine beskjedent og viser dermed respekt for den andre.
  kin-term-as-pronoun: Folk tiltales med et ord som passer til alderen og forholdet mellom dem, her $1.
  subject-in-verb: Verbformen viser allerede hvem det gjelder, så pronomenet tas bare med for å fremheve subjektet.
  left-unsaid: Det som går klart frem av situasjonen, blir ikke sagt.
  no-verb-be: Her trengs ikke noe ord for å være. Det er nok å sette de to delene ved siden av hverandre.
  time-from-context: Verbet bøyes ikke i tid. Tidsord eller situasjonen viser når det skjer.
  impersonal-no-subject: Setningen beskriver en situasjon der ingen handler, så den har ikke subjekt.
  no-linker-needed: Setningene står bare side om side. Rekkefølgen og innholdet viser hvordan de henger sammen.
  verb-singular-before-subject: Et verb foran subjektet står i entall, uansett hvor mange det gjelder. Det bøyes bare etter kjønn.
  number-opposite-gender: Tallene fra tre til ti får hunkjønnsendelse ved hankjønnsord og mister den ved hunkjønnsord.
  subjunctive-for-future: Etter $1 står noe som ennå ikke har skjedd, i konjunktiv, ikke i vanlig presens eller fremtid.
  form-of-word: "$1 har en egen form til denne bruken: $2."
  person-ending-on: Her settes endelsen som viser hvem det gjelder, på $1.
  subject-as-owner: I slike setninger markeres subjektet som en eier, og verbet får den tilsvarende eiendomsendelsen.
  neutral-degree-word: Et beskrivende ord alene antyder en sammenligning. $1 gjør utsagnet nøytralt og trenger ikke å bety veldig.
  sums-up-before-verb: $1 samler opp alle personer, ting eller tilfeller som er nevnt, og står foran verbet.
  result-reachable: Mellom en handling og resultatet sier $1 om resultatet kan oppnås.
  verb-partner-position: En forstavelse eller et ord som hører sammen med verbet, står vanligvis rett foran det. Ved nektelse, ettertrykk eller oppfordring flyttes det bak.
  verb-marks-definite-object: "Verbet har to sett endelser: ett for bestemt objekt og ett for andre objekter eller ingen."
  word-needed: Denne konstruksjonen er ufullstendig uten $1.
  word-not-needed: De andre ordene gjør allerede jobben, så $1 er ett ord for mye.
  fixed-pair: $1 og $2 hører sammen. Bruker du det ene, trenger du det andre.
  fixed-expression: $1 er et fast uttrykk. Lær det som en helhet, uten å endre ordene eller rekkefølgen.
  verb-takes-preposition: $1 knyttes til det som utfyller det, med $2. Lær dem sammen.
  verb-takes-direct-object: $1 tar objektet direkte, uten noe ord imellom.
  word-for-this-sense: I denne betydningen heter det $1. $2 ligner, men brukes i andre sammenhenger.
  form-needed: Denne konstruksjonen krever formen som kalles $1.
  form-matches-speaker: Dette ordet avhenger av hvem som snakker, for eksempel en mann eller en kvinne.
  form-matches-listener: "Formen må passe til dem du snakker til: kjønn, antall og hvor godt du kjenner dem."
  negation-with: $1 gjør denne typen setning nektende.
  negation-around-verb: "Nektelsen har to deler: $1 står foran verbet og $2 etter."
  question-with: $1 gjør et utsagn til et spørsmål som besvares med ja eller nei.
  question-by-intonation: Et spørsmål kan ha samme ordstilling som et utsagn. Bare tonefallet eller spørsmålstegnet viser forskjellen.
  question-by-alternatives: Spør ved å sette den bekreftende og den nektende formen sammen, som i $1.
  have-with: $1 sier at noen har noe. Eieren er subjekt, og tingen er objekt.
  have-as-existence: For å uttrykke at noen har noe, sier du med $1 at tingen finnes hos eller for eieren.
  existence-with: $1 sier at noe finnes eller er på et sted.
  absence-with: $1 sier at noe ikke finnes, eller at noen ikke har det.
  like-with: Ved $1 er den som liker noe, subjekt, og det som blir likt, er objekt.
  liked-thing-is-subject: Ved $1 er subjektet det man liker eller vil ha, ikke personen som føler det slik.
  want-with: $1 sier hva noen vil ha eller gjøre.
  command-form: Bruk imperativ når du sier hva noen skal gjøre. Du trenger ikke å nevne lytteren.
  negative-command-with: Bruk $1 når du sier at noen ikke skal gjøre noe.
  suggestion-with: Med $1 foreslår du å gjøre noe sammen.
  ability-with: $1 sier at noen er i stand til å gjøre noe.
  skill-or-possibility: $1 brukes om noe du har lært, og $2 om det omstendighetene tillater.
  past-with: $1 viser at handlingen allerede har skjedd.
  past-negation-with: Bruk $1 for å si at noe ikke skjedde.
  future-with: $1 viser at handlingen ligger frem i tid.
  plan-with: $1 viser at noen har tenkt å gjøre noe.
  progressive-with: $1 viser at handlingen pågår på det tidspunktet det er snakk om.
  simple-form-for-progress: Den vanlige verbformen brukes også om noe som pågår. Et tidsord kan gjøre det tydelig.
  adverb-with: $1 gjør en beskrivelse om til en måte å gjøre noe på.
  comparative-with: $1 viser at noen eller noe har mer av en egenskap enn andre.
  than-with: $1 markerer det noe sammenlignes med.
  superlative-with: $1 peker ut den som har mest av en egenskap.
  equality-with: $1 sier at to personer eller ting har en egenskap i samme grad.
  necessity-with: $1 sier at noe må gjøres.
  advice-with: $1 fremstiller en handling som en god idé, ikke som en plikt.
  reason-with: $1 markerer grunnen. Den andre delen sier hva den forklarer.
  contrast-with: $1 binder sammen to tanker når den andre går imot det man venter etter den første.
  consequence-with: $1 leder fra et faktum til det som følger av det.
  request-with: $1 gjør en ordre om til en høflig forespørsel.
  experience-with: $1 brukes når det gjelder om noen har opplevd noe en eller annen gang i livet.
  already-with: $1 sier at noe har skjedd nå, kanskje tidligere enn ventet.
  still-with: $1 sier at en situasjon fortsetter som før.
  not-yet-with: $1 brukes når noe ikke har skjedd hittil, men fortsatt er ventet.
  that-clause-with: $1 gjør et helt utsagn til det noen sier, mener eller vet.
  when-with: $1 gjør én hendelse til tidspunktet for en annen.
  relative-with: $1 knytter en beskrivende setning til et substantiv og viser hvem eller hva som er ment.
  relative-word-form: Relativpronomenet retter seg etter substantivet det viser til, men får kasus etter rollen i sin egen setning.
  relative-by-verb-form: Med verbformen $1 kan en hel setning beskrive et substantiv, uten relativpronomen.
  relative-correlative: $1 innleder en beskrivende setning, og $2 viser tilbake til den i hovedsetningen.
  condition-with: $1 markerer en betingelse som faktisk kan bli oppfylt. Den andre setningen gir følgen.
  unless-with: $1 markerer det ene tilfellet der hovedutsagnet ikke gjelder.
  as-long-as-with: $1 sier at én ting gjelder så lenge en annen gjør det.
  background-and-event: $1 viser hva som pågikk, og $2 hva som skjedde imens.
  before-with: $1 markerer det som skjer sist. Hovedhandlingen skjer før dette.
  after-with: $1 markerer handlingen som avsluttes først. Hovedhandlingen skjer etterpå.
  purpose-with: "$1 markerer hensikten med handlingen: målet noen håper å nå."
  purpose-for-other-with: $1 markerer et mål med eget subjekt. Noen gjør noe for at noe annet skal kunne skje.
  reported-tense-shifts: Når du gjengir noe som ble sagt tidligere, flyttes verbet ett trinn tilbake i tid.
  reported-tense-stays: Når du gjengir noe, beholder verbet tiden som taleren selv brukte.
  indirect-question-with: $1 markerer et spørsmål som står inne i en annen setning.
  indirect-question-order: Et spørsmål inne i en annen setning har ordstilling som en leddsetning, ikke som et direkte spørsmål.
  ask-someone-with: $1 markerer det noen andre blir bedt om eller får beskjed om å gjøre.
  duration-with: $1 viser hvor lenge noe varer.
  since-with: $1 regner tiden fra noe begynte og frem til nå.
  past-habit-with: $1 forteller hva som skjedde jevnlig før, og som kanskje ikke skjer lenger.
  start-stop-with: $1 knyttes til en handling og sier at den begynner, fortsetter eller slutter.
  become-with: $1 viser overgang til en ny tilstand.
  passive-with: Med $1 handler setningen om det som gjøres med noen eller noe. Den som gjør det, kan utelates.
  agent-with: $1 viser hvem som utfører handlingen når setningen handler om den som er utsatt for den.
  people-in-general-with: $1 forteller hva folk flest gjør, uten å nevne noen bestemt.
  possibility-with: $1 fremstiller noe som mulig, men ikke sikkert.
  deduction-with: $1 markerer en slutning som taleren trekker av det som er kjent.
  seeming-with: $1 gjengir et inntrykk uten å påstå at det er et faktum.
  too-much-with: $1 sier at noe er mer enn passe.
  enough-with: $1 sier at det er så mye som trengs.
  although-with: $1 innrømmer et faktum, men hovedutsagnet gjelder likevel.
  unreal-condition-with: $1 markerer en betingelse som bare er tenkt, og som ikke stemmer med virkeligheten.
  unreal-result-with: $1 viser hva som ville skjedd hvis ting var annerledes.
  past-form-for-unreal: Fortidsformen viser her at noe er tenkt, ikke at det skjedde før.
  wish-with: $1 uttrykker et ønske om at ting var annerledes enn de er.
  unreal-past-with: $1 viser til en tenkt fortid. Det skjedde ikke, og det kan ikke lenger endres.
  should-have-with: $1 ser tilbake på hva som hadde vært riktig, og antyder at det gikk annerledes.
  have-done-with: $1 viser at subjektet sørger for at arbeidet blir gjort, mens noen andre gjør det.
  causative-with: $1 viser at noen eller noe får en annen til å gjøre noe.
  permission-with: $1 viser at noen får lov til å gjøre noe.
  degree-result-with: $1 knytter en høy grad av noe til følgen det får.
  the-more-with: $1 markerer én endring, og $2 en annen som skjer i takt med den.
  in-step-with: $1 viser at én ting endrer seg i takt med en annen.
  earlier-past-with: $1 viser at dette allerede hadde skjedd før et annet tidspunkt i fortiden.
  as-soon-as-with: $1 viser at én hendelse følger straks etter en annen.
  until-with: $1 markerer tidspunktet noe varer frem til.
  empty-negative: Ved $1 får verbet en nektelse som hører til konstruksjonen og ikke benekter noe.
  not-only-with: $1 sier at det første ikke er alt, og $2 legger til noe mer.
  either-or-with: $1 stiller opp alternativer der ett av dem skal gjelde.
  neither-nor-with: Med $1 utelukkes mulighetene én etter én.
  whose-with: $1 beskriver en person eller ting gjennom noe som hører til den.
  where-clause-with: $1 beskriver et sted gjennom det som skjer der.
  extra-information: Denne delen gir en opplysning i forbifarten. Den trengs ikke for å vise hvem eller hva som er ment.
  instead-with: $1 markerer det som velges bort til fordel for noe annet.
  without-doing-with: $1 markerer noe som ikke skjer når hovedhandlingen skjer.
  preference-with: $1 veier to muligheter mot hverandre og viser hvilken som foretrekkes.
  hearsay-with: $1 gjengir hva folk sier eller tror, uten å gå god for det.
  demand-takes-form: Det som anbefales eller kreves, er ennå ikke et faktum, så verbet får formen som kalles $1.
  whereas-with: $1 setter to forhold opp mot hverandre for å vise forskjellen.
  despite-with: $1 markerer en hindring som ikke endrer utfallet.
  even-if-with: $1 innleder et tenkt tilfelle og sier at utfallet ville blitt det samme.
  single-out-with: "$1 fremhever én del av setningen: akkurat denne og ingen annen."
  lead-up-with: Delen med $1 skaper en forventning, og resten av setningen kommer med poenget.
  no-matter-with: $1 lar graden eller valget stå åpent. Utfallet blir det samme i alle tilfeller.
  whether-or-not-with: $1 dekker begge muligheter og sier at ingen av dem endrer utfallet.
  mixed-condition: Betingelsen gjelder en tenkt fortid, og følgen sier hvordan det da ville vært nå.
  past-deduction-with: Med $1 slutter man fra det man vet nå, til det som trolig har skjedd.
  accompanying-with: $1 markerer en handling eller tilstand som går samtidig med hovedhandlingen.
  shared-subject: Denne korte setningen har ikke eget subjekt. Den deler subjekt med hovedverbet.
  action-as-noun-with: $1 lar en handling fungere som et substantiv, så den kan være subjekt eller objekt.
  formal-link-with: $1 er en formell måte å angi grunnlaget for et utsagn på, eller saken det gjelder.
  tendency-with: $1 sier at noe ofte skjer, uten å påstå at det alltid gjør det.
  partial-denial-with: $1 avviser bare en del av en påstand, eller én tolkning av den. Resten kan fortsatt stemme.
  provided-with: $1 stiller et vilkår. Avtalen gjelder bare hvis det blir oppfylt.
  in-case-with: $1 markerer noe som kan skje, og som det er lurt å være forberedt på.
  otherwise-with: $1 innleder det som vil skje hvis man ikke gjør det som nettopp ble sagt.
  only-after-with: $1 understreker at noe skjer da og ikke før.
  as-if-with: $1 sammenligner situasjonen med en som bare er tenkt.
  just-as-with: $1 trekker en parallell. Det som gjelder i det ene tilfellet, gjelder også i det andre.
  let-alone-with: $1 binder sammen to tilfeller. Hvis selv det ene er tvilsomt, er det andre utelukket.
  far-from-with: $1 avviser en beskrivelse og antyder at det motsatte er nærmere sannheten.
  not-so-much-with: $1 veier to beskrivelser mot hverandre og velger den mest treffende.
  double-negative: To nektelser opphever hverandre her og gir en forsiktig eller poengtert bekreftelse.
  understatement-with: $1 sier det tørt og lar lytteren selv forstå at noe langt sterkere er ment.
  rhetorical-question: Dette spørsmålet krever ikke noe svar. Poenget er at svaret gir seg selv.
  parallel-halves: Begge halvdelene er bygd opp likt, så ordene som skiller dem, trer tydelig frem.
  formal-duty-with: I formelle tekster fastsetter $1 hva noen er forpliktet til å gjøre.
  formal-right-with: I formelle tekster angir $1 hva noen har rett til å gjøre.
  remote-condition-with: $1 innleder på formelt vis et tilfelle som er lite sannsynlig, men mulig.
  extent-with: $1 sier i hvilken grad noe stemmer, ikke om det stemmer.
  deny-inference-with: $1 lar et faktum stå ved lag, men avviser slutningen noen kunne trekke av det.
  soften-with: $1 gjør utsagnet mindre direkte og gir rom for den andres syn.
  tactful-refusal-with: $1 fremstiller et avslag som noe man beklager eller ikke rår over, ikke som uvilje.
  literary-form: $1 hører til formelt eller litterært språk. I dagligtale brukes en enklere form.
  foreshadow-with: $1 ser fremover fra et tidspunkt i fortiden, mot det som skulle komme.
  nested-clauses: Én setning står inni en annen. Hver beholder sin ordstilling og fungerer som ett ledd i den større.
  were-it-not-with: Med $1 tenker man seg én ting borte, for å vise at den var avgjørende.
  on-the-verge-with: $1 tar oss til øyeblikket like før noe skjer.
  nearly-with: $1 sier at noe var nær ved å skje, men ikke skjedde.
  repeat-left-out: Ord som bare ville blitt gjentatt, er utelatt. Lytteren henter dem fra den andre halvdelen.
  stand-in-word: $1 står i stedet for ord som allerede er sagt, så de ikke må gjentas.
  former-latter-with: $1 viser tilbake til den første av to ting som er nevnt, og $2 til den andre.
  respectively-with: "$1 kobler to lister i rekkefølge: første til første, andre til andre."
  concede-return-with: $1 innrømmer et poeng, og $2 vender tilbake til det taleren egentlig vil si.
  all-the-more-with: $1 sier at en bestemt grunn gjør noe enda sterkere enn det ellers ville vært.
