labels:
  DEFINITE: bestämd form
  INDEFINITE: en, ett
  SINGULAR: singular
  PLURAL: plural
  DUAL: form för två
  MASCULINE: maskulinum
  FEMININE: femininum
  NEUTER: neutrum
  COMMON_GENDER: utrum
  ANIMATE: levande
  INANIMATE: icke levande
  NOUN_CLASS: substantivklass
  CLASSIFIER: måttsord
  FIRST_PERSON: första person
  SECOND_PERSON: andra person
  THIRD_PERSON: tredje person
  INCLUSIVE: inklusive dig
  EXCLUSIVE: utan dig
  SUBJECT: subjekt
  OBJECT: objekt
  TOPIC: tema
  FOCUS: fokus
  EMPHASIS: eftertryck
  CONTRAST: kontrast
  NOMINATIVE: nominativ
  ACCUSATIVE: ackusativ
  GENITIVE: genitiv
  DATIVE: dativ
  INSTRUMENTAL: instrumentalis
  LOCATIVE: lokativ
  PREPOSITIONAL: prepositionskasus
  ABLATIVE: ablativ
  VOCATIVE: tilltalsform
  PARTITIVE: partitiv
  ERGATIVE: ergativ
  OBLIQUE: oblik form
  COMITATIVE: tillsammans med
  ABESSIVE: utan
  INESSIVE: inuti
  ELATIVE: ut ur
  ILLATIVE: in i
  ADESSIVE: på, vid
  ALLATIVE: till, mot
  SUPERESSIVE: på
  SUBLATIVE: upp på
  DELATIVE: från, om
  ESSIVE: som
  TRANSLATIVE: bli till
  TERMINATIVE: fram till
  POSSESSIVE: possessiv
  CONSTRUCT: bunden substantivform
  EZAFE: bindevokal
  PRESENT: presens
  PAST: dåtid
  FUTURE: futurum
  PERFECT: perfekt
  PAST_PERFECT: pluskvamperfekt
  IMPERFECT: pågående dåtid
  AORIST: enkel dåtid
  PROGRESSIVE: pågående
  HABITUAL: vana
  PERFECTIVE: avslutad
  IMPERFECTIVE: pågående eller upprepad
  EXPERIENTIAL: erfarenhet
  RESULTATIVE: resultat
  DURATIVE: bestående tillstånd
  CHANGE_OF_STATE: nytt läge
  DIRECTIONAL: riktning
  INDICATIVE: indikativ
  SUBJUNCTIVE: konjunktiv
  CONDITIONAL: konditionalis
  IMPERATIVE: imperativ
  JUSSIVE: jussiv
  OPTATIVE: önskan
  VOLITIONAL: avsikt
  NECESSITATIVE: nödvändighet
  POTENTIAL: kunna
  EVIDENTIAL: hörsägen eller slutsats
  PRESUMPTIVE: antagande
  INFINITIVE: infinitiv
  SUPINE: supinum
  STEM: stam
  PARTICIPLE: particip
  GERUND: gerundium
  CONVERB: sammanbindande verbform
  VERBAL_NOUN: verbalsubstantiv
  ATTRIBUTIVE: beskrivande form
  ADVERBIAL: adverbform
  PASSIVE: passiv
  CAUSATIVE: få att, låta
  REFLEXIVE: sig själv
  RECIPROCAL: varandra
  APPLICATIVE: åt någon
  ACTOR_VOICE: utföraren i fokus
  OBJECT_VOICE: objektet i fokus
  LOCATIVE_VOICE: målet i fokus
  COMPARATIVE: komparativ
  SUPERLATIVE: superlativ
  FAMILIAR: informellt
  POLITE: artigt
  HONORIFIC: respektfullt
  HUMBLE: ödmjukt
  SOFTENER: mildrande ord
  QUESTION: fråga
  RELATIVE: som, vilken
  LINKER: bindeord
  QUOTATIVE: citatord
  NOMINALIZER: bildar substantiv
  NEGATIVE: nekande
  AUXILIARY: hjälpverb
  COPULA: att vara
  PLACEHOLDER: platshållare
  IMPERSONAL: opersonlig
  PARTICLE: partikel
  PART: andra delen

notes:
  subject-first: Subjektet inleder vanligtvis satsen, så att lyssnaren genast vet vem eller vad det gäller.
  subject-before-verb: "Subjektet står före verbet: först vem eller vad, sedan handlingen."
  subject-after-verb-second: När något annat inleder meningen står verbet kvar på andra plats, och subjektet hamnar efter det.
  subject-after-verb: Verbet kommer först, och subjektet följer efter och talar om vem eller vad det gäller.
  subject-after-verb-in-question: I en fråga hamnar subjektet efter verbet, eller efter hjälpverbet om det finns ett.
  subject-before-complement: Nämn först personen eller saken och säg sedan vad eller hur den är.
  subject-after-complement: Beskrivningen kommer först, och sedan följer den eller det som beskrivs.
  new-subject-last: Ett subjekt som är nytt för lyssnaren sparas till slutet.
  existing-thing-after-verb: När du säger att något finns kommer verbet först och själva saken efter.
  placeholder-subject: $1 fyller subjektets plats intill verbet men syftar inte på något.
  verb-after-subject: "Verbet följer på subjektet: först vem eller vad, sedan vad den gör eller är."
  verb-second: I en huvudsats står verbet på andra plats, oavsett vilken satsdel som kommer först.
  verb-last: Verbet avslutar satsen. Vem, vad, var och när kommer före det.
  verb-last-after: Efter $1 får verbet vänta till slutet av satsen.
  verb-last-in-subclause: I en bisats hamnar verbet sist.
  verb-first: "Verbet inleder vanligtvis satsen: först vad som händer, sedan vem det gäller."
  verb-first-no-subject: Här sätts inget subjekt ut, så satsen kan börja direkt med verbet.
  verb-first-after-clause: Den inledande bisatsen fyller första platsen, så huvudsatsens verb kommer direkt efter den.
  verb-first-in-question: Verbet först visar att det är en fråga som kan besvaras med ja eller nej.
  verb-first-in-command: En uppmaning börjar med verbet, så att lyssnaren genast hör vad som ska göras.
  verb-after-question-word: Frågeledet kommer först, och verbet följer direkt efter.
  verb-after-opener: Det inledande ledet ger utgångspunkten, och verbet följer och säger vad som händer.
  verb-after-linker: Bindeordet inleder satsen, och verbet följer som i ett vanligt påstående.
  verb-before-object: Verbet kommer först, sedan orden som kompletterar det.
  verb-after-object: Orden som kompletterar verbet kommer först, och verbet följer efter dem.
  verb-before-clause: Verbet kommer först och leder in i satsen som fullbordar tanken.
  verb-before-new-subject: När en mening presenterar någon eller något nytt kommer verbet först och leder fram till det nya.
  verb-before-subject-after: När satsen inleds med $1 hamnar verbet före subjektet.
  verb-first-in-condition: Verbet först visar att satsen är ett villkor, utan att det behövs något bindeord.
  verb-after-experiencer: Först kommer den som känner, behöver eller har något, sedan verbet.
  second-verb-last: Bara verbets första del står tidigt. Resten hamnar sist i satsen.
  second-verb-follows: Det första verbet går före, och delen som kompletterar det kommer efter.
  helper-before-verb: Hjälpverbet står före verbet som anger handlingen.
  helper-after-verb: Handlingen nämns först. Hjälpverbet följer och lägger till tid, förmåga, behov eller inställning.
  main-verb-before-helper: Verbet som anger handlingen står före hjälpverbet.
  verbs-together: Verbets delar står intill varandra och fungerar som en enhet.
  verbs-in-time-order: "Flera verb i rad följer händelsernas ordning: det som sker först sägs först."
  result-after-verb: Handlingen kommer först, och ordet för resultatet eller riktningen följer efter.
  object-after-verb: "Objektet följer på verbet: först handlingen, sedan vem eller vad den gäller."
  object-before-verb: "Objektet står före verbet: först vem eller vad som berörs, sedan handlingen."
  object-between-verbs: Verbets två delar bildar en ram, och objektet står inuti den.
  object-after-subject: Den som handlar nämns vanligtvis före den eller det som berörs.
  object-after-receiver: Säg först vem som får något och sedan vad personen får.
  object-before-receiver: Nämn först det som ges och sedan vem eller vad det går till.
  object-before-verb-with: $1 flyttar fram objektet före verbet, som sedan säger vad som görs med det.
  receiver-before-object: Mottagaren nämns före det som ges, visas eller berättas.
  receiver-after-object: Nämn först saken och sedan personen som den går till.
  receiver-after-verb: Den som handlingen riktar sig till står efter verbet.
  receiver-before-verb: Den som handlingen riktar sig till nämns före verbet.
  pronoun-before-verb: Ett kort, obetonat pronomen står före verbet, även där ett substantiv skulle stå efter.
  pronoun-attached-after-verb: Vid den här verbformen står ett kort pronomen efter verbet och hänger ihop med det.
  pronoun-early: Ett kort pronomen syftar på något känt och kommer därför tidigt, före nya uppgifter.
  clitic-second: Korta, obetonade ord kan inte inleda en sats. De står direkt efter det första ordet eller ledet.
  clitic-cluster: Korta, obetonade ord hakar på ordet före och radas upp i en fast ordning.
  complement-after-verb: Vad någon eller något är eller blir står efter verbet.
  complement-before-verb: Vad någon eller något är eller blir sägs före verbet.
  complement-after-subject: Beskrivningen står efter den eller det som den handlar om.
  complement-first: Beskrivningen inleder satsen, eftersom den är det viktigaste talaren vill säga.
  complement-after-object: Nämn först objektet och sedan vad det är, blir eller kallas.
  topic-first: Meningen anger först vad den handlar om och säger sedan något om det.
  topic-before-comment: Temat står före det som sägs om det, även när andra ord först ger bakgrunden.
  subject-after-topic: Temat sätter ramen, och subjektet anger sedan vem eller vad det gäller inom den.
  focus-before-verb: Platsen närmast före verbet rymmer det nya eller viktigaste.
  verb-after-focus: Verbet kommer direkt efter orden som har den starkaste betoningen.
  focus-last: Det som redan är känt kommer tidigt, och det nya eller viktiga sparas till slutet.
  emphasis-first: Ett led som ställs först får extra tyngd eller ställs i kontrast till något annat.
  experiencer-first: Den som känner, behöver eller har något kommer först, utan att vara grammatiskt subjekt.
  experiencer-before-verb: Den berörda personen nämns före ordet för vad hen känner, behöver eller har.
  experiencer-after-verb: Först kommer känslan, behovet eller tillståndet, sedan den det gäller.
  thing-after-experiencer: Personen nämns först, och sedan följer det som hen har, gillar eller behöver.
  doer-after-verb: Den som utför handlingen står efter verbet, även när meningen handlar om något annat.
  doer-before-verb: Den som utför handlingen står före verbet, även utan att vara grammatiskt subjekt.
  time-first: Ett tidsuttryck kan inleda satsen och ge ramen för allt som följer.
  time-before-verb: Ange först tiden och säg sedan vad som händer eller hur det är.
  time-after-verb: Tiden står efter verbet, om den inte flyttas fram för att ge bakgrunden.
  time-after-subject: Tiden kommer tidigt, direkt efter den eller det som meningen handlar om.
  time-before-place: När båda anges kommer tiden vanligtvis före platsen.
  frequency-before-verb: Småord som säger hur ofta något sker, eller om det har skett än, står före huvudverbet.
  frequency-after-verb: Småord som säger hur ofta något sker, eller om det har skett än, står efter verbet som visar tempus.
  duration-after-verb: Hur länge eller hur många gånger något sker sägs efter verbet.
  place-first: En plats kan inleda satsen och ge ramen för det som finns eller händer där.
  place-after-verb: Verbet kommer först, och platsen följer och anger var, vart eller varifrån.
  place-before-verb: Var, vart eller varifrån sägs före verbet.
  place-before-time: "Platsen kommer vanligtvis före tiden: först var, sedan när."
  place-after-subject: Nämn först personen eller saken och säg sedan var.
  destination-after-verb: Platsen där någon eller något hamnar står efter verbet, som handlingens resultat.
  manner-after-verb: Nämn först handlingen och lägg sedan till hur, varför, hur mycket eller med vem.
  manner-before-verb: Hur, varför, hur mycket eller med vem sägs före verbet.
  manner-after-object: Verbet och objektet håller ihop, och omständigheterna kommer efter dem.
  manner-after-subject: När verbet utelämnas kommer orden som anger hur direkt efter subjektet.
  manner-first: En orsak eller omständighet kan inleda satsen som bakgrund till det som följer.
  detail-before-description: Ord som graderar eller avgränsar en beskrivning står före den.
  detail-after-description: Ge först beskrivningen och sedan orden som graderar eller avgränsar den.
  detail-between-verbs: Närmare uppgifter om handlingen står inuti ramen som verbets två delar bildar.
  coverb-before-verb: Ledet med $1 ger förutsättningen och står därför före huvudhandlingen eller beskrivningen.
  standard-before-adjective: Nämn först det du jämför med och sedan egenskapen som jämförs.
  standard-after-adjective: Nämn först egenskapen och sedan det du jämför med.
  comparison-first: När två saker förändras tillsammans inleds vardera halvan med orden för mer eller mindre.
  long-phrase-last: Ett långt led eller ett tillägg kan vänta till slutet, så att meningens kärna hålls ihop.
  question-word-first: Frågeordet inleder satsen, så att lyssnaren genast vet vad frågan gäller.
  question-word-in-place: Frågeordet flyttas inte fram. Det står där svaret skulle stå.
  question-word-before-verb: Frågeordet står närmast före verbet, där betoningen är starkast.
  question-particle-first: $1 inleder satsen och gör den till en fråga.
  question-particle-last: $1 i slutet markerar en fråga. De andra orden behåller sin vanliga ordning.
  question-particle-after-focus: $1 bildar en fråga och står direkt efter ordet som frågan gäller.
  negation-before-verb: Negationen står före verbet som den nekar.
  negation-after-verb: Negationen står efter verbet som visar tempus.
  negation-before-verb-in-subclause: I en bisats står negationen före verbet.
  negation-before-denied: Negationen står närmast före den del som den nekar.
  negation-after-denied: Nämn först saken eller egenskapen och neka den sedan med negationen.
  negation-first: Negationen inleder satsen och nekar det som följer.
  negation-last: Negationen kommer sist och nekar det som har sagts före den.
  verb-after-negation: Negationen går före, och verbet som den nekar följer efter.
  adverb-before-verb: Ett småord som begränsar eller färgar påståendet står före handlingen eller beskrivningen.
  adverb-after-verb: Ett småord som begränsar eller färgar påståendet står efter verbet som visar tempus.
  comment-first: Ett ord som visar talarens syn på hela påståendet kan stå framför det.
  particle-first: $1 inleder satsen och visar vilket slags budskap som kommer.
  particle-second: $1 kan inte inleda en sats. Det står efter det första ordet eller ledet.
  particle-last: $1 kommer sist och färgar allt som har sagts före.
  particle-before-focus: $1 står närmast före orden som det framhäver. Flyttas det ändras betydelsen.
  particle-after-focus: $1 står direkt efter orden som det framhäver. Flyttas det ändras betydelsen.
  marker-before-verb: $1 står före verbet och visar när handlingen sker eller hur långt den har kommit.
  marker-after-verb: $1 står efter verbet och visar om handlingen är avslutad, pågår eller ska ske.
  response-first: En hälsning, en reaktion eller ett kort svar kommer först, utanför meningen som följer.
  address-first: Ett tilltal i början fångar lyssnarens uppmärksamhet. Namnet står utanför själva meningen.
  address-last: Lyssnarens namn kan läggas till sist, när budskapet är framfört.
  courtesy-before-verb: Artighetsordet står före verbet och mildrar uppmaningen redan från början.
  courtesy-last: Ett artighetsord i slutet gör hela meningen artig.
  tag-last: En kort påhängsfråga i slutet ber lyssnaren att hålla med.
  aside-after-phrase: Ett inskott följer på orden som det kommenterar. Meningen vore fullständig utan det.
  fragment-alone: Ett kort svar eller utrop behöver ingen hel mening. Resten framgår av situationen.
  linker-first: Bindeordet inleder satsen och visar hur den hänger ihop med resten.
  linker-last: Bindeordet avslutar satsen och knyter den till resten av meningen.
  linker-between-clauses: Det här ordet förenar två likvärdiga satser och står mellan dem. Båda behåller sin ordföljd.
  linker-opens-sentence: Ett bindeord i början knyter påståendet till det som har sagts tidigare.
  linker-after-subject: Det här bindeordet står inne i satsen, efter den eller det man talar om.
  linker-after-verb: Det här bindeordet står efter verbet i stället för att inleda satsen.
  linker-before-verb: Det här bindeordet står före den handling eller beskrivning som det inleder.
  linker-takes-first-place: $1 fyller första platsen i satsen, så verbet kommer direkt efter.
  correlative-opens-main: $1 fångar upp satsen före och inleder det som följer av den.
  relative-word-first: Ordet som syftar tillbaka på substantivet inleder relativsatsen, oavsett vilken roll det har där.
  opener-first: $1 inleder satsen, oavsett vilken roll det har där, och tar med sig orden som hör till det.
  relative-after-noun: Nämn först personen eller saken. Satsen som beskriver den följer efter.
  relative-before-noun: Hela den beskrivande satsen kommer först, och substantivet som den beskriver följer efter.
  clause-before-main: Satsen som ger bakgrunden kommer först och leder fram till huvudsaken.
  clause-after-main: Huvudsaken kommer först, och den här satsen följer och förklarar eller kompletterar den.
  content-before-verb: Det som sägs, tänks eller önskas kommer först, och verbet som återger det följer efter.
  content-after-verb: Det som sägs, tänks eller önskas står efter verbet som inleder det.
  quotative-after-quote: $1 avslutar de återgivna orden eller tankarna, som ett uttalat citattecken.
  converb-before-main: Verbet avslutar sin sats i en sammanbindande form, som visar att huvudhandlingen återstår.
  infinitive-last: Infinitiven avslutar sin fras, efter alla ord som hör till den.
  infinitive-first: Den här verbformen behöver inget eget subjekt. Den inleder sin fras, och resten följer efter.
  reporting-verb-after-quote: Efter ett citat står sägeverbet före den som talar.
  subject-after-particle: $1 kan inte följas direkt av ett verb. Subjektet kommer först, som substantiv eller vidhängt pronomen.
  adjective-before-noun: Ett beskrivande ord står före sitt substantiv.
  adjective-after-noun: Substantivet kommer först, och ordet som beskriver det följer efter.
  word-before-noun: $1 står före substantivet som det hör till.
  word-after-noun: $1 står efter substantivet som det hör till.
  word-before-word: När de används tillsammans står $1 före $2.
  owner-before-thing: Ägaren nämns först, sedan det som ägs.
  owner-after-thing: Saken nämns först, sedan vems den är.
  definite-known: $1 visar att lyssnaren vet vilken person eller sak som avses.
  indefinite-new: $1 introducerar någon eller något som lyssnaren inte känner till än.
  definite-ending: En ändelse, inte ett eget ord, visar att det gäller något bestämt och känt.
  definite-for-general: Ett substantiv som avser ett helt slag eller ett allmänt begrepp står i bestämd form.
  definite-repeated: När substantivet är bestämt markeras också det beskrivande ordet som bestämt.
  no-article: Ett substantiv har ingen artikel när det anger en roll, ett ämne eller ett slag snarare än en viss sak.
  partitive-amount: $1 anger en obestämd mängd av något, inte alltihop.
  article-agrees: Artikeln böjs efter sitt substantiv.
  adjective-agrees: Ett beskrivande ord böjs efter den eller det som det beskriver.
  adjective-ending-after: Ändelsen på ett beskrivande ord beror på vad som står före det, här $1.
  adjective-is-verb: Ett beskrivande ord kan självt fungera som verb och behöver då inget ”är”.
  word-agrees-with: $1 får sin form av $2 och ändras när det ordet ändras.
  noun-gender: $1 har genus $2, och orden som hör till det måste rätta sig efter det.
  noun-class-agrees: Substantivet $1 tillhör en klass, och ord som syftar på det får klassens markör.
  things-plural-as-singular: Vid plural som avser saker och inte människor står de tillhörande orden kvar i singular.
  plural-form: Det gäller fler än en, så ordet står i plural.
  plural-with: $1 visar att det gäller fler än en.
  word-never-changes: I den här användningen har $1 bara en form och böjs inte efter andra ord.
  doubling: Att säga ett ord två gånger kan visa variation eller upprepning, eller förstärka eller mildra betydelsen.
  singular-after-number: Ett räkneord eller mängdord säger redan hur många, så substantivet står kvar i singular.
  number-takes-form: Med $1 får det som räknas eller mäts formen $2.
  dual-for-two: Exakt två personer eller saker har en egen form, som skiljer sig från plural.
  classifier-needed: När du räknar eller pekar ut något lägger du till ett måttsord, till exempel $1.
  classifier-for-noun: "Varje slags sak har sitt eget måttsord: $1 hör ihop med $2."
  preposition-takes-case: Efter $1 får substantivet och orden som hör till det formen $2.
  postposition-takes-case: $1 står efter sitt substantiv, som får formen $2.
  verb-takes-case: Den eller det som kompletterar $1 får formen $2. Lär dig dem tillsammans.
  subject-case: Subjektet får formen $1, som visar dess roll var det än står.
  object-case: Den eller det som berörs av handlingen får formen $1.
  receiver-case: Mottagaren av det som ges, visas eller berättas får formen $1.
  owner-case: Den som något tillhör får formen $1.
  experiencer-case: Den som känner, behöver eller har något får formen $1.
  complement-case: Vid det här verbet får det som någon är eller blir formen $1.
  location-case: För att säga var något finns eller händer använder du formen $1.
  destination-case: För att säga vart en rörelse leder använder du formen $1.
  source-case: För att säga var något börjar eller kommer ifrån använder du formen $1.
  means-case: Redskapet, färdmedlet eller sällskapet som du gör något med får formen $1.
  time-case: Den här typen av tidsuttryck får formen $1.
  negation-case: I en nekande mening får det som saknas eller nekas formen $1.
  address-form: Ett namn eller en titel får en särskild form när du ropar på eller tilltalar personen.
  specific-object-marked: Ett objekt markeras när det gäller något bestämt, men inte när vilket som helst duger.
  animate-object: Ett objekt som är en människa eller ett djur markeras på ett annat sätt än en sak.
  whole-or-partial-object: Objektets form visar om handlingen omfattar alltihop eller bara en del, eller om den är oavslutad.
  ergative-doer: Vid den här typen av verb markeras den som handlar särskilt när handlingen är avslutad.
  topic-marker: $1 markerar vad meningen handlar om. Resten säger något om det.
  subject-marker: "$1 markerar subjektet: den som handlar, finns eller beskrivs."
  object-marker: "$1 markerar objektet: den eller det som berörs av handlingen."
  receiver-marker: $1 markerar den som något går till eller görs för.
  place-marker: $1 anger var någon eller något är.
  action-place-marker: $1 anger var en handling äger rum, inte bara var något finns.
  destination-marker: $1 anger vart en rörelse leder.
  source-marker: $1 anger var något börjar eller kommer ifrån.
  time-marker: $1 anger när något händer.
  means-marker: $1 anger vilket redskap, färdmedel eller sätt som används.
  position-noun: $1 betecknar ett läge och anger tillsammans med ett substantiv exakt var något är.
  modifier-linker: $1 knyter en beskrivning till ordet som beskrivs.
  possession-with: $1 binder ihop ägaren med det som ägs.
  possessive-ending: En ändelse på det som ägs visar vems det är.
  possessive-agrees: Ordet som anger vems något är böjs efter det som ägs.
  own-possessive: När ägaren är subjekt i samma sats använder du $1.
  ezafe-link: En bindevokal på substantivet knyter det till beskrivningen eller ägaren som följer.
  construct-state: Två substantiv bildar en kedja, med saken före ägaren. Bara det sista kan få artikel.
  pronoun-in-word: Här är pronomenet inbyggt i ett annat ord i stället för att stå för sig.
  pronoun-repeats-noun: $1 syftar på någon eller något som också nämns på annat håll i meningen. Konstruktionen använder båda.
  reflexive-verb: I den här betydelsen hör verbet ihop med $1, som syftar tillbaka på subjektet.
  inclusive-we: "Båda betyder ”vi”: $1 räknar in lyssnaren, medan $2 inte gör det."
  verb-agrees: Verbet böjs efter sitt subjekt.
  verb-agrees-gender: Den här verbformen visar också subjektets genus.
  verb-agrees-with-object: I den här konstruktionen böjs verbet efter det som berörs, inte efter den som handlar.
  verb-form-after: Efter $1 får verbet formen $2.
  verb-form-before: Före $1 får verbet formen $2.
  plain-verb-with: Verbet som hör till $1 står i grundform, utan några tillägg.
  one-verb-changes: Bara ett av verben visar person och tempus. Det andra har en fast form.
  verb-linker: $1 knyter ett verb till ordet som det är beroende av.
  auxiliary-forms-tense: Hjälpverbet $1 bildar tillsammans med huvudverbet formen $2.
  auxiliary-choice: "Varje verb har sitt hjälpverb i förfluten tid: $1 tar $2."
  helper-carries-tense: Frågor och nekande satser kräver hjälpverbet $1, som visar tempus i stället för huvudverbet.
  negative-verb: "$1 är ett nekande verb: det fungerar som verb och negation på samma gång."
  negative-in-verb: Negationen är inbyggd i verbet, så det behövs inget särskilt ord.
  negative-concord: $1 nekar inte på egen hand. Verbet måste också vara nekat.
  single-negative: $1 gör redan satsen nekande, så det behövs ingen negation till.
  split-verb: $1 är ett verb i två delar, som kan stå åtskilda i meningen.
  light-verb: $1 bildar ett enda verb tillsammans med ett annat ord. Det andra ordet bär betydelsen.
  compound-verb-nuance: Efter ett annat verb förlorar $1 sin egen betydelse och visar fullbordan, riktning eller vem som gynnas.
  perfective-for-whole: Den här verbformen framställer handlingen som en enda avslutad helhet.
  imperfective-for-ongoing: Den här verbformen framställer handlingen som pågående eller upprepad, utan tanke på slutet.
  perfect-for-result: Den här formen blickar tillbaka på något som har hänt och fortfarande har betydelse.
  present-for-habit: Den här verbformen anger vad som sker regelbundet eller gäller i allmänhet.
  present-for-future: Presens används om framtid när tiden framgår av resten av meningen.
  present-for-continuing: Något som började tidigare och fortfarande pågår står i presens.
  perfect-for-continuing: Något som började tidigare och fortfarande pågår står i perfekt, inte i presens.
  tense-matches-time: Verbets tempus måste passa den tid som resten av meningen anger.
  new-situation: "$1 visar att läget har ändrats: nu är det annorlunda än förut."
  lasting-state: $1 visar ett tillstånd som består efter handlingen som orsakade det.
  subjunctive-for-unreal: Verbet får en särskild form för det man önskar, betvivlar eller föreställer sig, till skillnad från fakta.
  hearsay-form: Den här verbformen visar att talaren har hört eller slutit sig till något, inte sett det själv.
  linking-verb-form: Formen $1 knyter handlingen till nästa verb, som visar tempus för båda.
  motion-verb-kind: Valet av rörelseverb beror på hur man färdas eller på om det gäller en resa eller flera. Här behövs $1.
  actor-voice: Den här verbformen sätter den som handlar i centrum.
  object-voice: Den här verbformen sätter den eller det som berörs i centrum.
  transitive-pair: $1 används när något sker av sig självt, och $2 när någon får det att ske.
  be-for-identity: $1 knyter någon eller något till vem eller vad det är.
  be-for-state: $1 säger hur eller var någon eller något är, inte vad det är.
  animate-or-thing: Använd $1 om levande varelser och $2 om saker.
  vowel-harmony: Vokalen i en ändelse eller partikel anpassar sig till vokalerna före den.
  form-by-next-sound: Formen $1 väljs för att passa det första ljudet i nästa ord.
  form-by-previous-sound: Formen $1 väljs för att passa ljudet närmast före.
  stem-changes: $1 ändras inuti och inte bara i slutet, så lär dig formerna en och en.
  contraction: När $1 möter $2 smälter de ihop till ett ord.
  polite-you: $1 är ett respektfullt tilltal, till exempel till en främling eller en äldre person.
  polite-ending: $1 visar artighet mot lyssnaren utan att betydelsen ändras.
  honorific-form: $1 visar respekt för den man talar om. Använd det inte om dig själv.
  humble-form: $1 talar ödmjukt om den egna sidan och hedrar på så sätt den andra.
  kin-term-as-pronoun: Man kallar varandra något som passar ålder och relation, här $1.
  subject-in-verb: Verbets form visar redan vem det gäller, så subjektspronomen sätts bara ut för att betona.
  left-unsaid: Den eller det som framgår av situationen utelämnas.
  no-verb-be: Här behövs inget ”är”. Det räcker att ställa de två delarna bredvid varandra.
  time-from-context: Verbet böjs inte i tempus. Tidsord eller situationen visar när det händer.
  impersonal-no-subject: Meningen beskriver en situation där ingen handlar, så den saknar subjekt.
  no-linker-needed: Satserna står helt enkelt bredvid varandra. Ordningen och innehållet visar hur de hänger ihop.
  verb-singular-before-subject: Ett verb som står före sitt subjekt står i singular, hur många det än gäller. Det böjs bara efter genus.
  number-opposite-gender: Talen tre till tio får feminin ändelse vid maskulina substantiv och saknar den vid feminina.
  subjunctive-for-future: Efter $1 står en framtida händelse i konjunktiv, inte i vanligt presens eller futurum.
  form-of-word: "$1 har en egen form för den här användningen: $2."
  person-ending-on: Här är det $1 som får ändelsen som visar vem det gäller.
  subject-as-owner: I den här typen av sats markeras subjektet som en ägare, och verbet får motsvarande possessivändelse.
  neutral-degree-word: Ett ensamt beskrivande ord antyder en jämförelse. $1 gör det till ett vanligt påstående och behöver inte betyda ”mycket”.
  sums-up-before-verb: $1 sammanfattar alla personer, saker eller fall som nämnts före och står framför verbet.
  result-reachable: Mellan en handling och dess resultat anger $1 om resultatet går att nå.
  word-needed: Konstruktionen är ofullständig utan $1.
  word-not-needed: De andra orden räcker, så $1 är ett ord för mycket.
  fixed-pair: "$1 och $2 bildar ett par: det ena kräver det andra."
  fixed-expression: $1 är ett fast uttryck. Lär dig det som en helhet, utan att ändra orden eller ordningen.
  verb-takes-preposition: $1 konstrueras med $2. Lär dig dem tillsammans.
  verb-takes-direct-object: $1 tar sitt objekt direkt, utan något ord emellan.
  word-for-this-sense: Den här betydelsen kräver $1. Det liknande $2 används i andra sammanhang.
  form-needed: Konstruktionen kräver formen $1.
  form-matches-speaker: Ordet beror på vem som talar, till exempel om det är en man eller en kvinna.
  form-matches-listener: "Formen måste passa den du talar till: kön, antal och hur väl ni känner varandra."
  negation-with: $1 gör den här typen av mening nekande.
  negation-around-verb: "Negationen har två delar: $1 står före verbet och $2 efter."
  question-with: Med $1 blir ett påstående en fråga som besvaras med ja eller nej.
  question-by-intonation: En fråga kan ha samma ordföljd som ett påstående. Bara tonfallet eller frågetecknet skiljer dem åt.
  question-by-alternatives: Fråga genom att ge den jakande och den nekande formen tillsammans, som i $1.
  have-with: "$1 säger att någon har något: ägaren är subjekt och saken objekt."
  have-as-existence: Att någon har något uttrycks med $1, som att saken finns hos eller för ägaren.
  existence-with: $1 säger att något finns eller befinner sig någonstans.
  absence-with: $1 säger att något inte finns eller att någon inte har det.
  like-with: Med $1 är subjektet den som gillar något, och objektet är det som gillas.
  liked-thing-is-subject: Med $1 är subjektet det som någon gillar eller vill ha, inte personen själv.
  want-with: $1 säger vad någon vill ha eller göra.
  command-form: Använd imperativ när du säger åt någon att göra något. Lyssnaren behöver inte nämnas.
  negative-command-with: Använd $1 när du säger åt någon att inte göra något.
  suggestion-with: $1 föreslår att man gör något tillsammans.
  ability-with: $1 säger att någon kan göra något.
  skill-or-possibility: $1 gäller en färdighet som man har lärt sig, och $2 det som omständigheterna tillåter.
  past-with: $1 visar att handlingen redan har skett.
  past-negation-with: Använd $1 för att säga att något inte hände.
  future-with: $1 visar att handlingen ligger i framtiden.
  plan-with: $1 framställer en handling som något man tänker göra.
  progressive-with: $1 visar att handlingen pågår vid den tid man talar om.
  simple-form-for-progress: Den vanliga verbformen används också om en pågående handling. Ett tidsord kan göra det tydligt.
  adverb-with: $1 gör en beskrivning till ett sätt att göra något.
  comparative-with: $1 visar att den ena har mer av en egenskap än den andra.
  than-with: $1 anger vad något jämförs med.
  superlative-with: $1 pekar ut den som har mest av en egenskap.
  equality-with: $1 säger att två personer eller saker har lika mycket av en egenskap.
  necessity-with: $1 säger att något måste göras.
  advice-with: $1 framställer en handling som en bra idé snarare än en plikt.
  reason-with: $1 anger orsaken. Den andra delen säger vad den förklarar.
  contrast-with: $1 förenar två tankar när den andra går emot det som den första antyder.
  consequence-with: $1 leder från ett faktum till det som följer av det.
  request-with: $1 gör en order till en artig begäran.
  experience-with: $1 handlar om huruvida något har hänt någon gång i livet.
  already-with: $1 säger att något har hänt vid det här laget, kanske tidigare än väntat.
  still-with: $1 säger att en situation fortsätter oförändrad.
  not-yet-with: $1 används när något inte har hänt hittills men väntas hända.
  that-clause-with: $1 gör ett helt påstående till det som någon säger, tänker eller vet.
  when-with: $1 gör en händelse till tidpunkten för en annan.
  relative-with: $1 knyter en beskrivande sats till ett substantiv och hjälper till att visa vem eller vad som avses.
  relative-word-form: Relativpronomenet böjs efter substantivet som beskrivs men får sitt kasus av rollen i den egna satsen.
  relative-by-verb-form: Verbformen $1 låter en hel sats beskriva ett substantiv, utan relativpronomen.
  relative-correlative: $1 inleder en beskrivande sats, och $2 syftar tillbaka på den i huvudsatsen.
  condition-with: $1 anger ett villkor som faktiskt kan uppfyllas. Den andra satsen anger följden.
  unless-with: $1 anger det enda fall där huvudpåståendet inte gäller.
  as-long-as-with: $1 säger att en sak gäller så länge som en annan gör det.
  background-and-event: $1 visar vad som pågick, och $2 vad som hände under tiden.
  before-with: "$1 markerar den senare handlingen: huvudhändelsen sker före den."
  after-with: $1 markerar den handling som avslutas först. Huvudhändelsen kommer efter den i tiden.
  purpose-with: "$1 anger handlingens syfte: målet som någon hoppas nå."
  purpose-for-other-with: "$1 anger ett syfte med eget subjekt: någon handlar för att något annat ska kunna ske."
  reported-tense-shifts: När du återger vad som sades tidigare flyttas verbet ett steg bakåt i tiden.
  reported-tense-stays: Återgivna ord behåller det tempus som talaren använde från början.
  indirect-question-with: $1 markerar en fråga som ingår i en annan mening.
  indirect-question-order: En fråga inuti en annan mening har samma ordföljd som andra bisatser, inte som en direkt fråga.
  ask-someone-with: $1 markerar handlingen som någon annan ombeds eller uppmanas att utföra.
  duration-with: $1 anger hur länge något pågår.
  since-with: $1 räknar tiden från att något började fram till nu.
  past-habit-with: $1 berättar vad som skedde regelbundet förr och kanske inte sker längre.
  start-stop-with: $1 säger tillsammans med en handling att den börjar, fortsätter eller upphör.
  become-with: $1 visar en övergång till ett nytt tillstånd.
  passive-with: Med $1 handlar meningen om vad som görs med någon eller något. Den som gör det behöver inte nämnas.
  agent-with: $1 anger vem som utför handlingen när meningen handlar om den som berörs.
  people-in-general-with: $1 talar om vad folk i allmänhet gör, utan att peka ut någon.
  possibility-with: $1 framställer något som möjligt men inte säkert.
  deduction-with: $1 markerar en slutsats som talaren drar av det hen vet.
  seeming-with: $1 återger ett intryck utan att påstå att det är ett faktum.
  too-much-with: $1 säger att något är mer än lagom.
  enough-with: $1 säger att något når upp till det som behövs.
  although-with: $1 medger ett faktum, medan huvudpåståendet gäller ändå.
  unreal-condition-with: $1 anger ett villkor som bara är tänkt och inte stämmer med verkligheten.
  unreal-result-with: $1 visar vad som skulle hända om läget var ett annat.
  past-form-for-unreal: Dåtidsformen visar här avstånd till verkligheten, inte förfluten tid.
  wish-with: $1 uttrycker en önskan om att något vore annorlunda.
  unreal-past-with: $1 målar upp ett förflutet som inte inträffade och inte längre går att ändra.
  should-have-with: $1 blickar tillbaka på vad som hade varit rätt och antyder att det inte blev så.
  have-done-with: $1 visar att subjektet ser till att arbetet blir gjort och att någon annan utför det.
  causative-with: $1 visar att någon eller något får en annan att handla.
  permission-with: $1 visar att någon får lov att göra något.
  degree-result-with: $1 knyter en hög grad av något till den följd det får.
  the-more-with: $1 anger en förändring, och $2 en annan som håller jämna steg med den.
  in-step-with: $1 visar att en sak förändras i takt med en annan.
  earlier-past-with: $1 visar att detta redan hade hänt före en annan tidpunkt i det förflutna.
  as-soon-as-with: $1 visar att en händelse följer omedelbart på en annan.
  until-with: $1 anger den tidpunkt som något pågår fram till.
  empty-negative: Med $1 får verbet en negation som hör till konstruktionen och inte nekar något.
  not-only-with: $1 säger att det första inte är allt, och $2 lägger till något mer.
  either-or-with: $1 ställer upp alternativ, av vilka ett ska gälla.
  neither-nor-with: Med $1 utesluts de nämnda möjligheterna en efter en.
  whose-with: $1 beskriver en person eller sak genom något som hör till den.
  where-clause-with: $1 beskriver en plats genom det som händer där.
  extra-information: Den här delen lägger till en upplysning i förbigående. Den behövs inte för att visa vem eller vad som avses.
  instead-with: $1 anger vad som väljs bort till förmån för något annat.
  without-doing-with: $1 anger en handling som uteblir medan huvudhandlingen sker.
  preference-with: $1 väger två alternativ mot varandra och visar vilket man föredrar.
  hearsay-with: $1 för vidare vad som sägs eller tros, utan att gå i god för det.
  demand-takes-form: Det som rekommenderas eller krävs är ännu inget faktum, så verbet får formen $1.
  whereas-with: $1 ställer två fakta bredvid varandra för att visa skillnaden.
  despite-with: $1 anger ett hinder som inte ändrar utgången.
  even-if-with: $1 tar upp ett tänkt fall och säger att utgången skulle bli densamma.
  single-out-with: "$1 lyfter fram en del av meningen: just den och ingen annan."
  lead-up-with: Delen med $1 väcker en förväntan, och resten av meningen ger huvudpoängen.
  no-matter-with: "$1 lämnar graden eller valet öppet: utgången blir densamma i samtliga fall."
  whether-or-not-with: $1 täcker båda möjligheterna och säger att ingen av dem ändrar utgången.
  mixed-condition: Villkoret målar upp ett annat förflutet, och följden säger hur det då skulle vara nu.
  past-deduction-with: $1 drar en slutsats om vad som troligen har hänt, utifrån det man vet nu.
  accompanying-with: $1 anger en handling eller ett tillstånd som pågår samtidigt med huvudhandlingen.
  shared-subject: Den här korta satsen har inget eget subjekt. Den delar subjekt med huvudsatsens verb.
  action-as-noun-with: $1 behandlar en handling som ett substantiv, så att den kan vara subjekt eller objekt.
  formal-link-with: $1 är ett formellt sätt att ange grunden för ett påstående eller vad det gäller.
  tendency-with: $1 säger att något ofta sker, utan att påstå att det alltid gör det.
  partial-denial-with: $1 nekar bara en del av ett påstående, eller en tolkning av det. Resten kan ändå stämma.
  provided-with: "$1 ställer ett krav: överenskommelsen gäller bara om det uppfylls."
  in-case-with: $1 anger något som kan hända och som man bör vara beredd på.
  otherwise-with: $1 inleder det som händer om man inte gör det som just sades.
  only-after-with: $1 betonar att något sker just då och inte tidigare.
  as-if-with: $1 jämför situationen med en som bara är tänkt.
  just-as-with: "$1 drar en parallell: det som gäller i det ena fallet gäller också i det andra."
  let-alone-with: "$1 förenar två fall: om redan det ena är tveksamt är det andra uteslutet."
  far-from-with: $1 avvisar en beskrivning och antyder att motsatsen ligger närmare sanningen.
  not-so-much-with: $1 väger två beskrivningar mot varandra och väljer den mer träffande.
  double-negative: Här tar två negationer ut varandra och ger ett försiktigt eller tillspetsat ja.
  understatement-with: $1 uttrycker saken torrt och låter lyssnaren förstå något mycket starkare.
  rhetorical-question: Frågan kräver inget svar. Den slår fast något genom att antyda att svaret är självklart.
  parallel-halves: Båda halvorna är byggda på samma sätt, så orden som skiljer dem åt framträder.
  formal-duty-with: I formella texter anger $1 vad någon är skyldig att göra.
  formal-right-with: I formella texter anger $1 vad någon har rätt att göra.
  remote-condition-with: $1 anger formellt ett fall som är osannolikt men möjligt.
  extent-with: $1 handlar om i vilken grad något stämmer, inte om huruvida det gör det.
  deny-inference-with: $1 låter ett faktum stå kvar men avvisar slutsatsen som man kunde dra av det.
  soften-with: $1 gör ett påstående mindre direkt och lämnar utrymme för den andras åsikt.
  tactful-refusal-with: $1 framställer ett nej som något beklagligt eller påtvingat snarare än som ovilja.
  literary-form: $1 hör till formellt eller litterärt språk. I vardagligt tal används en enklare form.
  foreshadow-with: $1 blickar framåt från en tidpunkt i det förflutna mot det som skulle komma.
  nested-clauses: En sats ligger inuti en annan. Var och en behåller sin ordföljd och fungerar som ett enda led i den större.
  were-it-not-with: $1 tänker bort en enda sak för att visa att den var avgörande.
  on-the-verge-with: $1 placerar oss i ögonblicket strax innan något händer.
  nearly-with: $1 säger att något var nära att hända men inte gjorde det.
  repeat-left-out: Ord som bara skulle upprepas utelämnas. Lyssnaren fyller i dem från den andra halvan.
  stand-in-word: $1 ersätter ord som redan har sagts, så att de inte behöver upprepas.
  former-latter-with: $1 syftar på den första av två nämnda saker och $2 på den andra.
  respectively-with: "$1 parar ihop två uppräkningar i tur och ordning: första med första, andra med andra."
  concede-return-with: $1 medger något, och $2 leder tillbaka till det som talaren egentligen vill säga.
  all-the-more-with: $1 säger att ett visst skäl gör något ännu starkare än det annars skulle vara.
  verb-partner-position: "Ett prefix eller ord som bildar en enhet med verbet står normalt precis före det. Vid en negation, ett betonat ord eller en uppmaning hamnar det efter."
  verb-marks-definite-object: "Verbet har två uppsättningar ändelser: en när objektet är bestämt och en när det är obestämt eller saknas."
  verb-after-clitics: "Korta, obetonade ord tar först sin fasta plats, och verbet kommer efter dem."
