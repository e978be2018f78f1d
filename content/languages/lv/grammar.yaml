labels:
  DEFINITE: noteiktā forma
  INDEFINITE: nenoteiktā forma
  SINGULAR: vienskaitlis
  PLURAL: daudzskaitlis
  DUAL: divskaitlis
  MASCULINE: vīriešu dzimte
  FEMININE: sieviešu dzimte
  NEUTER: nekatrā dzimte
  COMMON_GENDER: kopdzimte
  ANIMATE: dzīvs
  INANIMATE: nedzīvs
  NOUN_CLASS: lietvārdu klase
  CLASSIFIER: skaitāmvārds
  FIRST_PERSON: pirmā persona
  SECOND_PERSON: otrā persona
  THIRD_PERSON: trešā persona
  INCLUSIVE: ieskaitot klausītāju
  EXCLUSIVE: bez klausītāja
  SUBJECT: teikuma priekšmets
  OBJECT: papildinātājs
  TOPIC: tēma
  FOCUS: izceltā daļa
  EMPHASIS: uzsvērums
  CONTRAST: pretstatījums
  NOMINATIVE: nominatīvs
  ACCUSATIVE: akuzatīvs
  GENITIVE: ģenitīvs
  DATIVE: datīvs
  INSTRUMENTAL: instrumentālis
  LOCATIVE: lokatīvs
  PREPOSITIONAL: prievārda locījums
  ABLATIVE: ablatīvs
  VOCATIVE: vokatīvs
  PARTITIVE: partitīvs
  ERGATIVE: darītāja forma
  OBLIQUE: netiešais locījums
  COMITATIVE: kopā ar
  ABESSIVE: bez
  INESSIVE: iekšpusē
  ELATIVE: ārā no
  ILLATIVE: uz iekšu
  ADESSIVE: uz, pie
  ALLATIVE: virzienā uz
  SUPERESSIVE: virspusē
  SUBLATIVE: virsū uz
  DELATIVE: nost no, par
  ESSIVE: kā, lomā
  TRANSLATIVE: kļūstot par
  TERMINATIVE: līdz
  POSSESSIVE: piederība
  CONSTRUCT: saistītā lietvārda forma
  EZAFE: saistošais patskanis
  PRESENT: tagadne
  PAST: pagātne
  FUTURE: nākotne
  PERFECT: saliktā tagadne
  PAST_PERFECT: senāka pagātne
  IMPERFECT: ilgstošā pagātne
  AORIST: vienkāršā pagātne
  PROGRESSIVE: darbība norisē
  HABITUAL: ierasta darbība
  PERFECTIVE: pabeigta darbība
  IMPERFECTIVE: nepabeigta darbība
  EXPERIENTIAL: agrāka pieredze
  RESULTATIVE: rezultāts
  DURATIVE: ilgstošs stāvoklis
  CHANGE_OF_STATE: jauna situācija
  DIRECTIONAL: virziens
  INDICATIVE: īstenības izteiksme
  SUBJUNCTIVE: konjunktīvs
  CONDITIONAL: vēlējuma izteiksme
  IMPERATIVE: pavēles izteiksme
  JUSSIVE: jusīvs
  OPTATIVE: vēlējums
  VOLITIONAL: nodoms
  NECESSITATIVE: vajadzības izteiksme
  POTENTIAL: spēja
  EVIDENTIAL: atstāstīts vai secināts
  PRESUMPTIVE: pieņēmums
  INFINITIVE: nenoteiksme
  SUPINE: supīns
  STEM: celms
  PARTICIPLE: divdabis
  GERUND: gerundijs
  CONVERB: nelokāmais divdabis
  VERBAL_NOUN: darbības nosaukums
  ATTRIBUTIVE: apzīmētāja forma
  ADVERBIAL: apstākļa forma
  PASSIVE: ciešamā kārta
  CAUSATIVE: likt vai ļaut
  REFLEXIVE: atgriezeniskā forma
  RECIPROCAL: savstarpēja darbība
  APPLICATIVE: kāda labā
  ACTOR_VOICE: izcelts darītājs
  OBJECT_VOICE: izcelts objekts
  LOCATIVE_VOICE: izcelts mērķis
  COMPARATIVE: pārākā pakāpe
  SUPERLATIVE: vispārākā pakāpe
  FAMILIAR: neformāli
  POLITE: pieklājīgi
  HONORIFIC: godbijīgi
  HUMBLE: pazemīgi
  SOFTENER: mīkstinošs vārds
  QUESTION: jautājums
  RELATIVE: kas, kurš
  LINKER: saistītājvārds
  QUOTATIVE: citējuma vārds
  NOMINALIZER: veido lietvārdu
  NEGATIVE: noliegums
  AUXILIARY: palīgdarbības vārds
  COPULA: saitiņa
  PLACEHOLDER: vietas aizpildītājs
  IMPERSONAL: bezpersonas forma
  PARTICLE: partikula
  PART: otra daļa

notes:
  subject-first: Teikuma priekšmets parasti ir sākumā, lai klausītājs uzreiz zinātu, par ko ir runa.
  subject-before-verb: Teikuma priekšmets ir pirms darbības vārda – vispirms nosauc darītāju, tad darbību.
  subject-after-verb-second: Ja teikums sākas ar ko citu, darbības vārds paliek otrajā vietā, bet teikuma priekšmets nostājas aiz tā.
  subject-after-verb: Vispirms nosauc darbību, un teikuma priekšmets pēc tam pasaka, par ko ir runa.
  subject-after-verb-in-question: Jautājumā teikuma priekšmets nostājas aiz darbības vārda vai aiz palīgdarbības vārda, ja tāds ir.
  subject-before-complement: Vispirms nosauc cilvēku vai lietu, tad pasaka, kas vai kādi tie ir.
  subject-after-complement: Vispirms ir raksturojums, un tam seko raksturotais cilvēks vai lieta.
  new-subject-last: Ja teikuma priekšmets klausītājam ir jaunums, to atstāj beigām.
  existing-thing-after-verb: Lai pateiktu, ka kaut kas ir, to vispirms piesaka ar darbības vārdu un tad nosauc.
  placeholder-subject: $1 aizpilda teikuma priekšmeta vietu blakus darbības vārdam, bet neko nenosauc.
  verb-after-subject: Darbības vārds seko teikuma priekšmetam – vispirms pasaka, par ko ir runa, tad, ko tas dara vai kas tas ir.
  verb-second: Virsteikumā darbības vārds ir otrajā vietā, lai kas būtu pirmajā.
  verb-last: Darbības vārds noslēdz savu teikuma daļu. Kas, ko, kur un kad – to visu pasaka pirms tā.
  verb-last-after: Pēc $1 darbības vārdu liek teikuma daļas beigās.
  verb-last-in-subclause: Palīgteikumā darbības vārdu liek beigās.
  verb-first: Darbības vārds parasti ir sākumā – vispirms pasaka, kas notiek, tad, kas tajā piedalās.
  verb-first-no-subject: Teikuma priekšmets te nav nosaukts, tāpēc var sākt uzreiz ar darbības vārdu.
  verb-first-after-clause: Pirmo vietu aizņem palīgteikums, tāpēc virsteikuma darbības vārds seko tūlīt aiz tā.
  verb-first-in-question: Darbības vārds sākumā rāda, ka tas ir jautājums, uz kuru var atbildēt ar jā vai nē.
  verb-first-in-command: Norādījumu sāk ar darbības vārdu, lai klausītājs uzreiz dzirdētu, kas jādara.
  verb-after-question-word: Vispirms ir jautājamie vārdi, un tūlīt aiz tiem seko darbības vārds.
  verb-after-opener: Pirmie vārdi dod sākumpunktu, un darbības vārds pēc tam pasaka, kas notiek.
  verb-after-linker: Teikuma daļu ievada saistītājvārds, un darbības vārds seko kā parastā stāstījumā.
  verb-before-object: Vispirms ir darbības vārds, tad vārdi, kas papildina tā nozīmi.
  verb-after-object: Vispirms ir vārdi, kas papildina darbības vārda nozīmi, un tas tiem seko.
  verb-before-clause: Vispirms ir darbības vārds, un tas piesaka palīgteikumu, kas pabeidz domu.
  verb-before-new-subject: Kad teikums piesaka ko jaunu, vispirms ir darbības vārds, un jaunums tam seko.
  verb-before-subject-after: Ja teikuma daļa sākas ar $1, darbības vārds nostājas pirms teikuma priekšmeta.
  verb-first-in-condition: Darbības vārds sākumā rāda, ka šī teikuma daļa ir nosacījums, un saiklis nav vajadzīgs.
  verb-after-experiencer: Vispirms nosauc to, kurš kaut ko jūt vai kuram kaut kas pieder vai ir vajadzīgs, un tad seko darbības vārds.
  second-verb-last: Sākumā paliek tikai izteicēja pirmā daļa. Pārējo liek teikuma daļas beigās.
  second-verb-follows: Pirmais darbības vārds ir priekšā, un daļa, kas papildina tā nozīmi, tam seko.
  helper-before-verb: Palīgdarbības vārds ir pirms vārda, kas nosauc pašu darbību.
  helper-after-verb: Vispirms nosauc darbību. Palīgdarbības vārds seko un norāda laiku, spēju, vajadzību vai attieksmi.
  main-verb-before-helper: Vārds, kas nosauc darbību, ir pirms palīgdarbības vārda.
  verbs-together: Izteicēja daļas ir blakus un darbojas kā viens veselums.
  verbs-in-time-order: Darbības vārdi seko notikumu secībai – kas notiek vispirms, to pasaka vispirms.
  result-after-verb: Vispirms nosauc darbību, tad tās rezultātu vai virzienu.
  object-after-verb: Papildinātājs seko darbības vārdam – vispirms darbība, tad tas, uz ko tā vērsta.
  object-before-verb: Papildinātājs ir pirms darbības vārda – vispirms tas, uz ko darbība vērsta, tad pati darbība.
  object-between-verbs: Abas izteicēja daļas veido ietvaru, un papildinātāju liek starp tām.
  object-after-subject: Darītāju parasti nosauc pirms tā, uz ko darbība vērsta.
  object-after-receiver: Vispirms nosauc saņēmēju, tad to, ko viņš saņem.
  object-before-receiver: Vispirms nosauc to, ko dod, tad to, kam tas tiek.
  object-before-verb-with: $1 pārceļ papildinātāju pirms darbības vārda, kas tad pasaka, ko ar to dara.
  receiver-before-object: Saņēmēju nosauc pirms tā, ko viņam dod, rāda vai stāsta.
  receiver-after-object: Vispirms nosauc lietu, tad cilvēku, kam tā tiek.
  receiver-after-verb: Cilvēku, kam darbība adresēta, nosauc pēc darbības vārda.
  receiver-before-verb: Cilvēku, kam darbība adresēta, nosauc pirms darbības vārda.
  pronoun-before-verb: Īsu, neuzsvērtu vietniekvārdu liek pirms darbības vārda pat tad, ja lietvārds būtu aiz tā.
  pronoun-attached-after-verb: Šai darbības vārda formai īsais vietniekvārds seko un cieši piekļaujas.
  pronoun-early: Īss vietniekvārds norāda uz jau zināmo, tāpēc to liek agri, pirms jaunām ziņām.
  clitic-second: Ar īsiem, neuzsvērtiem vārdiem teikuma daļu sākt nevar. Tos liek tūlīt aiz pirmā vārda vai vārdkopas.
  clitic-cluster: Īsi, neuzsvērti vārdi piekļaujas iepriekšējam vārdam un sarindojas noteiktā secībā.
  complement-after-verb: To, kas kāds ir vai par ko kļūst, pasaka pēc darbības vārda.
  complement-before-verb: To, kas kāds ir vai par ko kļūst, pasaka pirms darbības vārda.
  complement-after-subject: Raksturojums seko cilvēkam vai lietai, uz ko tas attiecas.
  complement-first: Raksturojums ir sākumā, jo tas ir galvenais, ko runātājs grib pateikt.
  complement-after-object: Vispirms nosauc papildinātāju, tad to, kas tas ir, par ko kļūst vai kā to sauc.
  topic-first: Teikumā vispirms nosauc to, par ko būs runa, un tad kaut ko par to pasaka.
  topic-before-comment: Tēmu nosauc pirms tā, ko par to saka, pat ja vispirms minēti apstākļi.
  subject-after-topic: Tēma nosaka ietvaru, un teikuma priekšmets tad nosauc to, kas tajā ir svarīgs.
  focus-before-verb: Tieši pirms darbības vārda liek jauno vai svarīgāko informāciju.
  verb-after-focus: Darbības vārds seko tūlīt aiz vārdiem, uz kuriem ir galvenais uzsvars.
  focus-last: Jau zināmo pasaka sākumā, bet jauno vai svarīgo atstāj beigām.
  emphasis-first: Pārceļot vārdus uz sākumu, tos izceļ vai pretstata kam citam.
  experiencer-first: Sākumā nosauc to, kurš kaut ko jūt vai kuram kaut kas pieder vai ir vajadzīgs, lai gan tas nav teikuma priekšmets.
  experiencer-before-verb: Cilvēku nosauc pirms vārda, kas izsaka viņa izjūtas, vajadzību vai to, ka viņam kaut kas ir.
  experiencer-after-verb: Vispirms nosauc izjūtu, vajadzību vai stāvokli, tad cilvēku, uz kuru tas attiecas.
  thing-after-experiencer: Vispirms nosauc cilvēku, tad to, kas viņam ir, patīk vai ir vajadzīgs.
  doer-after-verb: Darītājs seko darbības vārdam pat tad, ja teikums ir par ko citu.
  doer-before-verb: Darītāju nosauc pirms darbības vārda, pat ja tas nav teikuma priekšmets.
  time-first: Laika norāde var būt sākumā un dot ietvaru visam turpmākajam.
  time-before-verb: Vispirms norāda laiku, tad pasaka, kas notiek vai kā ir.
  time-after-verb: Laika norāde seko darbības vārdam, ja vien to nepārceļ uz sākumu par ievadu.
  time-after-subject: Laiku norāda agri, tūlīt aiz cilvēka vai lietas, par ko ir runa.
  time-before-place: Ja norāda gan laiku, gan vietu, laiks parasti ir pirmais.
  frequency-before-verb: Īsus vārdus, kas rāda, cik bieži kaut kas notiek vai ka tas jau noticis, liek pirms galvenā darbības vārda.
  frequency-after-verb: Īsi vārdi, kas rāda, cik bieži kaut kas notiek vai ka tas jau noticis, seko locītajam darbības vārdam.
  duration-after-verb: Cik ilgi vai cik reižu kaut kas notiek, pasaka pēc darbības vārda.
  place-first: Vietas norāde var būt sākumā, un tad pasaka, kas tur ir vai notiek.
  place-after-verb: Vispirms ir darbības vārds, un vietas norāde pēc tam pasaka, kur, uz kurieni vai no kurienes.
  place-before-verb: Kur, uz kurieni vai no kurienes – to pasaka pirms darbības vārda.
  place-before-time: Vietu parasti norāda pirms laika – vispirms kur, tad kad.
  place-after-subject: Vispirms nosauc cilvēku vai lietu, tad vietu.
  destination-after-verb: Vietu, kur kāds vai kaut kas nonāk, nosauc pēc darbības vārda kā darbības iznākumu.
  manner-after-verb: Vispirms nosauc darbību, tad piebilst, kā, kāpēc, cik vai ar ko kopā.
  manner-before-verb: Kā, kāpēc, cik vai ar ko kopā – to pasaka pirms darbības vārda.
  manner-after-object: Darbības vārds un papildinātājs paliek kopā, un apstākļi tiem seko.
  manner-after-subject: Ja darbības vārds ir izlaists, vārdi, kas pasaka, kā, seko tūlīt aiz teikuma priekšmeta.
  manner-first: Cēlonis vai apstāklis var būt sākumā kā fons turpmākajam.
  detail-before-description: Vārdus, kas rāda pazīmes mēru vai to precizē, liek pirms tās.
  detail-after-description: Vispirms nosauc pazīmi, tad vārdus, kas rāda tās mēru vai to precizē.
  detail-between-verbs: Sīkākas ziņas par darbību liek ietvarā starp abām izteicēja daļām.
  coverb-before-verb: Vārdkopa ar $1 sagatavo turpmāko, tāpēc tā ir pirms galvenās darbības vai raksturojuma.
  standard-before-adjective: Vispirms nosauc to, ar ko salīdzina, tad salīdzināmo īpašību.
  standard-after-adjective: Vispirms nosauc īpašību, tad to, ar ko salīdzina.
  comparison-first: Ja divas lietas mainās reizē, katra teikuma puse sākas ar vārdiem, kas izsaka vairāk vai mazāk.
  long-phrase-last: Garu vārdkopu vai piebildi var atstāt beigām, lai teikuma kodols paliktu kopā.
  question-word-first: Jautājamais vārds ir sākumā, lai klausītājs uzreiz zinātu, par ko jautā.
  question-word-in-place: Jautājamo vārdu nepārceļ uz sākumu. Tas paliek tur, kur būtu atbilde.
  question-word-before-verb: Jautājamais vārds ir tieši pirms darbības vārda, kur ir galvenais uzsvars.
  question-particle-first: $1 ievada teikumu un padara to par jautājumu.
  question-particle-last: $1 beigās rāda, ka tas ir jautājums. Pārējo vārdu secība nemainās.
  question-particle-after-focus: $1 veido jautājumu un seko tūlīt aiz vārda, par kuru jautā.
  negation-before-verb: Nolieguma vārds ir pirms darbības vārda, ko tas noliedz.
  negation-after-verb: Nolieguma vārds seko locītajam darbības vārdam.
  negation-before-verb-in-subclause: Palīgteikumā nolieguma vārdu liek pirms darbības vārda.
  negation-before-denied: Nolieguma vārds ir tieši pirms tā, ko tas noliedz.
  negation-after-denied: Vispirms nosauc lietu vai īpašību, tad to noliedz ar nolieguma vārdu.
  negation-first: Nolieguma vārds ir sākumā un noliedz turpmāko.
  negation-last: Nolieguma vārds ir beigās un noliedz iepriekš teikto.
  verb-after-negation: Vispirms ir nolieguma vārds, un tam seko noliegtais darbības vārds.
  adverb-before-verb: Īsu vārdu, kas ierobežo vai niansē teikto, liek pirms darbības vai raksturojuma.
  adverb-after-verb: Īss vārds, kas ierobežo vai niansē teikto, seko locītajam darbības vārdam.
  comment-first: Vārds, kas pauž runātāja attieksmi pret visu teikto, var būt teikuma sākumā.
  particle-first: $1 ievada teikumu un rāda, kāda veida vēstījums sekos.
  particle-second: $1 nevar būt sākumā. Tas seko pirmajam vārdam vai vārdkopai.
  particle-last: $1 ir beigās un piešķir nokrāsu visam iepriekš teiktajam.
  particle-before-focus: $1 ir tieši pirms vārdiem, ko tas izceļ. Ja to pārvieto, mainās nozīme.
  particle-after-focus: $1 ir tieši aiz vārdiem, ko tas izceļ. Ja to pārvieto, mainās nozīme.
  marker-before-verb: $1 pirms darbības vārda rāda, kad darbība notiek vai cik tālu tā tikusi.
  marker-after-verb: $1 aiz darbības vārda rāda, vai darbība ir pabeigta, turpinās vai vēl tikai būs.
  response-first: Sveiciens, reakcija vai īsa atbilde ir sākumā, ārpus paša teikuma.
  address-first: Uzruna sākumā piesaista klausītāja uzmanību. Tā paliek ārpus paša teikuma.
  address-last: Uzrunu var pievienot beigās, kad viss jau ir pateikts.
  courtesy-before-verb: Pieklājības vārds ir pirms darbības vārda un jau no sākuma mīkstina lūgumu.
  courtesy-last: Pieklājības vārds beigās padara laipnu visu teikumu.
  tag-last: Īss jautājums beigās aicina klausītāju piekrist.
  aside-after-phrase: Iespraudums seko vārdiem, uz kuriem tas attiecas. Teikums būtu pilnīgs arī bez tā.
  fragment-alone: Īsai atbildei vai izsaucienam pilns teikums nav vajadzīgs. Pārējais ir skaidrs no situācijas.
  linker-first: Saistītājvārds ievada savu teikuma daļu un rāda, kā tā saistās ar pārējo.
  linker-last: Saistītājvārds noslēdz savu teikuma daļu un piesaista to visu pārējam teikumam.
  linker-between-clauses: Šis vārds savieno divas līdzvērtīgas daļas un atrodas starp tām. Katrai paliek sava vārdu secība.
  linker-opens-sentence: Saistītājvārds sākumā saista šo domu ar iepriekš teikto.
  linker-after-subject: Šis saistītājvārds ir teikuma daļas vidū, aiz cilvēka vai lietas, par ko ir runa.
  linker-after-verb: Šis saistītājvārds nevis ievada teikuma daļu, bet seko darbības vārdam.
  linker-before-verb: Šis saistītājvārds ir pirms darbības vai raksturojuma, ko tas piesaka.
  linker-takes-first-place: $1 aizņem pirmo vietu teikuma daļā, tāpēc darbības vārds seko tūlīt aiz tā.
  correlative-opens-main: $1 atsaucas uz iepriekšējo teikuma daļu un ievada to, kas no tās izriet.
  relative-word-first: Vārds, kas norāda atpakaļ uz lietvārdu, ievada apzīmētāja palīgteikumu, lai kāda būtu tā loma tajā.
  opener-first: $1 kopā ar piederīgajiem vārdiem ievada savu teikuma daļu, lai kāda būtu tā loma tajā.
  relative-after-noun: Vispirms nosauc cilvēku vai lietu. Raksturojošais palīgteikums seko.
  relative-before-noun: Vispirms ir viss raksturojošais palīgteikums, un tam seko raksturotais lietvārds.
  clause-before-main: Teikuma daļa, kas dod fonu, ir pirmā un aizved līdz galvenajai domai.
  clause-after-main: Vispirms ir galvenā doma, un šī teikuma daļa to pēc tam paskaidro vai papildina.
  content-before-verb: Vispirms ir teiktais, domātais vai gribētais, un darbības vārds, kas par to vēsta, seko.
  content-after-verb: Teiktais, domātais vai gribētais seko darbības vārdam, kas to piesaka.
  quotative-after-quote: $1 noslēdz atstāstītos vārdus vai domas gluži kā izrunātas pēdiņas.
  converb-before-main: Šis darbības vārds noslēdz savu daļu saistošā formā, kas rāda, ka galvenā darbība vēl sekos.
  infinitive-last: Nenoteiksme noslēdz savu vārdu grupu un ir aiz visiem tai piederīgajiem vārdiem.
  infinitive-first: Šai darbības vārda formai nevajag savu teikuma priekšmetu. Tā ievada savu vārdu grupu, un pārējais seko.
  reporting-verb-after-quote: Aiz tiešās runas darbības vārdu liek pirms runātāja.
  subject-after-particle: Tūlīt aiz $1 nevar būt darbības vārds. Vispirms ir teikuma priekšmets – lietvārds vai pievienots vietniekvārds.
  verb-after-clitics: Īsie, neuzsvērtie vārdi vispirms ieņem savu noteikto vietu, un darbības vārds tiem seko.
  adjective-before-noun: Apzīmētāju liek pirms lietvārda.
  adjective-after-noun: Vispirms ir lietvārds, un apzīmētājs tam seko.
  word-before-noun: $1 liek pirms lietvārda, uz kuru tas attiecas.
  word-after-noun: $1 seko lietvārdam, uz kuru tas attiecas.
  word-before-word: Ja tos lieto kopā, $1 ir pirms $2.
  owner-before-thing: Vispirms nosauc īpašnieku, tad to, kas viņam pieder.
  owner-after-thing: Vispirms nosauc lietu, tad to, kam tā pieder.
  definite-known: $1 rāda, ka klausītājs saprot, kurš cilvēks vai kura lieta ir domāta.
  indefinite-new: $1 piesaka kādu vai kaut ko, kas klausītājam vēl nav zināms.
  definite-ending: To, ka domāts kas konkrēts un zināms, rāda galotne, nevis atsevišķs vārds.
  definite-for-general: Lietvārdu, kas apzīmē veselu lietu veidu vai vispārīgu jēdzienu, lieto noteiktajā formā.
  definite-repeated: Ja lietvārds ir noteikts, arī tā apzīmētāju lieto noteiktajā formā.
  no-article: Artikulu nelieto, ja lietvārds nosauc lomu, vielu vai veidu, nevis konkrētu lietu.
  partitive-amount: $1 norāda uz nenoteiktu daudzumu, nevis uz visu kopumu.
  article-agrees: Artikuls maina formu, saskaņojoties ar lietvārdu.
  adjective-agrees: Raksturojošais vārds maina formu, saskaņojoties ar to, ko tas raksturo.
  adjective-ending-after: Apzīmētāja galotne ir atkarīga no tā, kas ir pirms tā. Šeit tas ir $1.
  adjective-is-verb: Īpašības vārds pats var būt par izteicēju, tāpēc saitiņa nav vajadzīga.
  word-agrees-with: $1 saskaņojas ar $2 un mainās līdz ar to.
  noun-gender: Vārdam $1 ir $2, un ar to saistītie vārdi attiecīgi jāsaskaņo.
  noun-class-agrees: Lietvārds $1 pieder pie noteiktas klases, un vārdi, kas uz to attiecas, iegūst šīs klases rādītāju.
  things-plural-as-singular: Ja daudzskaitlis apzīmē lietas, nevis cilvēkus, saskaņotie vārdi paliek vienskaitlī.
  plural-form: Domāts vairāk nekā viens, tāpēc vārdu lieto daudzskaitlī.
  plural-with: $1 rāda, ka domāts vairāk nekā viens.
  word-never-changes: Šādā lietojumā $1 nemaina formu un ar citiem vārdiem nesaskaņojas.
  doubling: Vārda atkārtojums var izteikt dažādību vai atkārtošanos, kā arī pastiprināt vai vājināt nozīmi.
  singular-after-number: Skaitlis vai daudzuma vārds jau pasaka, cik, tāpēc lietvārds paliek vienskaitlī.
  number-takes-form: Kopā ar $1 skaitāmā vai mērāmā vārda forma ir $2.
  dual-for-two: Tieši diviem cilvēkiem vai divām lietām ir sava forma, kas atšķiras no daudzskaitļa.
  classifier-needed: Lai kaut ko skaitītu vai uz to norādītu, pievieno skaitāmvārdu, piemēram, $1.
  classifier-for-noun: Katram lietu veidam ir savs skaitāmvārds – $1 lieto kopā ar $2.
  preposition-takes-case: Pēc $1 lietvārda un ar to saskaņoto vārdu forma ir $2.
  postposition-takes-case: $1 seko lietvārdam, un šī lietvārda forma ir $2.
  verb-takes-case: Vārdam, kas papildina $1, vajadzīgā forma ir $2. Iegaumē abus kopā.
  subject-case: Teikuma priekšmeta forma ir $1, un tā rāda vārda lomu jebkurā teikuma vietā.
  object-case: Tam, uz ko vērsta darbība, vajadzīgā forma ir $1.
  receiver-case: Tam, kuram kaut ko dod, rāda vai stāsta, vajadzīgā forma ir $1.
  owner-case: Tam, kuram kaut kas pieder, vajadzīgā forma ir $1.
  experiencer-case: Tam, kurš kaut ko jūt vai kuram kaut kas pieder vai ir vajadzīgs, atbilstošā forma ir $1.
  complement-case: Ar šo darbības vārdu to, kas kāds ir vai par ko kļūst, izsaka $1.
  location-case: To, kur kaut kas ir vai notiek, izsaka $1.
  destination-case: To, kurp ved kustība, izsaka $1.
  source-case: To, kur kaut kas sākas vai no kurienes nāk, izsaka $1.
  means-case: Rīku, transportu vai to, ar ko kopā kaut ko dara, izsaka $1.
  time-case: Šādai laika norādei vajadzīgā forma ir $1.
  negation-case: Nolieguma teikumā to, kā nav vai ko noliedz, izsaka $1.
  address-form: Kad cilvēku sauc vai uzrunā, viņa vārdu vai titulu lieto īpašā formā.
  specific-object-marked: Papildinātāju īpaši iezīmē, ja domāts kas konkrēts, un neiezīmē, ja der jebkurš.
  animate-object: Papildinātājam, kas nosauc cilvēku vai dzīvnieku, ir citāda forma nekā tam, kas nosauc lietu.
  whole-or-partial-object: Papildinātāja forma rāda, vai darbība aptver to visu vai arī ir daļēja vai nepabeigta.
  ergative-doer: Ja šāds darbības vārds izsaka pabeigtu darbību, darītāju īpaši iezīmē.
  topic-marker: $1 iezīmē to, par ko ir teikums. Pārējā daļa par to kaut ko pasaka.
  subject-marker: $1 iezīmē teikuma priekšmetu – to, kas darbojas, pastāv vai tiek raksturots.
  object-marker: $1 iezīmē papildinātāju – cilvēku vai lietu, uz ko vērsta darbība.
  receiver-marker: $1 iezīmē cilvēku, kuram kaut kas tiek vai kura labā kaut ko dara.
  place-marker: $1 norāda, kur kāds vai kaut kas atrodas.
  action-place-marker: $1 norāda, kur notiek darbība, nevis kur kaut kas vienkārši atrodas.
  destination-marker: $1 norāda, kurp ved kustība.
  source-marker: $1 norāda, kur kaut kas sākas vai no kurienes nāk.
  time-marker: $1 norāda laiku, kad kaut kas notiek.
  means-marker: $1 norāda izmantoto rīku, transportu vai paņēmienu.
  position-noun: $1 nosauc novietojumu un kopā ar lietvārdu pasaka, kur tieši kaut kas atrodas.
  modifier-linker: $1 saista raksturojumu ar raksturojamo vārdu.
  possession-with: $1 saista īpašnieku ar to, kas viņam pieder.
  possessive-ending: To, kam lieta pieder, rāda šīs lietas nosaukuma izskaņa.
  possessive-agrees: Piederības vārdu saskaņo ar to, kas pieder.
  own-possessive: Ja īpašnieks ir tās pašas teikuma daļas darītājs, lieto $1.
  ezafe-link: Lietvārdam pievienots patskanis saista to ar sekojošo raksturojumu vai īpašnieku.
  construct-state: Divi lietvārdi veido virkni – vispirms lieta, tad īpašnieks. Artikuls var būt tikai pēdējam.
  pronoun-in-word: Vietniekvārds te nav atsevišķi, bet ir iekļauts citā vārdā.
  pronoun-repeats-noun: $1 norāda uz to, kas teikumā nosaukts arī citur. Šajā konstrukcijā lieto abus.
  reflexive-verb: Šajā nozīmē darbības vārdu lieto ar $1, kas norāda atpakaļ uz darītāju.
  inclusive-we: Abi apzīmē runātāja grupu, bet $1 ietver arī klausītāju, savukārt $2 viņu neietver.
  verb-agrees: Darbības vārds maina formu, saskaņojoties ar teikuma priekšmetu.
  verb-agrees-gender: Šī darbības vārda forma rāda arī teikuma priekšmeta dzimti.
  verb-agrees-with-object: Šajā konstrukcijā darbības vārdu saskaņo ar darbības objektu, nevis ar darītāju.
  verb-form-after: Pēc $1 darbības vārdam vajadzīgā forma ir $2.
  verb-form-before: Pirms $1 darbības vārdam vajadzīgā forma ir $2.
  plain-verb-with: Kopā ar $1 darbības vārds paliek pamatformā, un tam neko nepievieno.
  one-verb-changes: Personu un laiku rāda tikai viens no darbības vārdiem. Otra forma nemainās.
  verb-linker: $1 saista darbības vārdu ar vārdu, no kura tas ir atkarīgs.
  auxiliary-forms-tense: Palīgdarbības vārds $1 kopā ar galveno darbības vārdu veido formu, kuras nosaukums ir $2.
  auxiliary-choice: Katram darbības vārdam pagātnē ir savs palīgdarbības vārds – $1 lieto ar $2.
  helper-carries-tense: Jautājumā un noliegumā vajadzīgs palīgdarbības vārds $1, kas rāda laiku galvenā darbības vārda vietā.
  negative-verb: $1 ir nolieguma darbības vārds – tas reizē ir izteicējs un izsaka noliegumu.
  negative-in-verb: Noliegums ir iekļauts darbības vārdā, tāpēc atsevišķs vārds nav vajadzīgs.
  negative-concord: Ar $1 vien noliegumam nepietiek. Jānoliedz arī darbības vārds.
  single-negative: $1 jau izsaka noliegumu, tāpēc otru noliegumu nepievieno.
  split-verb: $1 ir viens darbības vārds ar divām daļām, kas teikumā var būt šķirti.
  light-verb: $1 kopā ar citu vārdu veido vienu darbības vārdu. Nozīmi izsaka otrs vārds.
  compound-verb-nuance: Aiz cita darbības vārda $1 zaudē savu nozīmi un rāda pabeigtību, virzienu vai to, kā labā darbojas.
  perfective-for-whole: Šī darbības vārda forma rāda darbību kā vienu pabeigtu veselumu.
  imperfective-for-ongoing: Šī darbības vārda forma rāda darbību kā ilgstošu vai atkārtotu, nepievēršoties tās beigām.
  perfect-for-result: Šī forma atskatās uz to, kas ir noticis un joprojām ir svarīgs.
  present-for-habit: Šī darbības vārda forma izsaka to, kas notiek regulāri vai ir vispārēja patiesība.
  present-for-future: Tagadnes forma der nākotnei, ja laiks ir skaidrs no pārējā teikuma.
  present-for-continuing: To, kas sācies agrāk un vēl turpinās, izsaka ar tagadnes formu.
  perfect-for-continuing: To, kas sācies agrāk un vēl turpinās, izsaka ar salikto, nevis vienkāršo tagadni.
  tense-matches-time: Darbības vārda laikam jāatbilst laikam, ko nosaka pārējais teikums.
  new-situation: $1 rāda, ka situācija ir mainījusies – tagad ir citādi nekā agrāk.
  lasting-state: $1 rāda stāvokli, kas turpinās pēc darbības, kura to radījusi.
  subjunctive-for-unreal: Vēlamo, apšaubāmo vai iedomāto izsaka ar īpašu darbības vārda formu, jo tas nav fakts.
  hearsay-form: Šī darbības vārda forma rāda, ka runātājs to ir dzirdējis vai secinājis, nevis pats redzējis.
  linking-verb-form: Forma $1 saista šo darbību ar nākamo darbības vārdu, kas rāda laiku abiem.
  motion-verb-kind: Kustības vārdi atšķiras pēc pārvietošanās veida vai reižu skaita. Šeit vajadzīgs $1.
  actor-voice: Šī darbības vārda forma teikuma centrā izvirza darītāju.
  object-voice: Šī darbības vārda forma teikuma centrā izvirza to, uz ko vērsta darbība.
  transitive-pair: $1 lieto, ja kaut kas notiek pats no sevis, bet $2 – ja kāds to izdara.
  be-for-identity: Ar $1 pasaka, kas kāds vai kaut kas ir.
  be-for-state: $1 izsaka stāvokli vai atrašanās vietu, nevis to, kas kāds ir.
  animate-or-thing: Par dzīvām būtnēm lieto $1, bet par lietām – $2.
  vowel-harmony: Galotnes vai partikulas patskanis pielāgojas iepriekšējiem patskaņiem.
  form-by-next-sound: Formu $1 izvēlas pēc nākamā vārda pirmās skaņas.
  form-by-previous-sound: Formu $1 izvēlas pēc skaņas, kas ir tieši pirms tās.
  stem-changes: Vārdam $1 mainās ne tikai galotne, bet arī celms, tāpēc tā formas jāiegaumē pa vienai.
  contraction: Kad $1 un $2 nonāk blakus, tie saplūst vienā vārdā.
  polite-you: Ar $1 uzrunā ar cieņu, piemēram, svešu vai vecāku cilvēku.
  polite-ending: $1 pauž pieklājību pret klausītāju, nemainot nozīmi.
  honorific-form: $1 pauž cieņu pret cilvēku, par kuru runā. Par sevi tā nesaka.
  humble-form: Ar $1 pieticīgi runā par sevi un savējiem, tā izrādot godu otram.
  kin-term-as-pronoun: Cilvēku sauc vārdā, kas atbilst viņa vecumam un savstarpējām attiecībām. Šeit tas ir $1.
  subject-in-verb: Darbības vārda forma jau rāda personu, tāpēc vietniekvārdu pievieno tikai uzsvērumam.
  left-unsaid: To, kas ir skaidrs no situācijas, nenosauc.
  no-verb-be: Saitiņa te nav vajadzīga. Pietiek novietot abas daļas blakus.
  time-from-context: Darbības vārds laikos nemainās. Kad tas notiek, rāda laika norādes vai situācija.
  impersonal-no-subject: Šis teikums apraksta situāciju bez darītāja, tāpēc tajā nav teikuma priekšmeta.
  no-linker-needed: Teikuma daļas vienkārši ir blakus. To saistību rāda secība un jēga.
  verb-singular-before-subject: Pirms teikuma priekšmeta darbības vārds paliek vienskaitlī, lai cik būtu darītāju. To saskaņo tikai dzimtē.
  number-opposite-gender: Skaitļiem no trīs līdz desmit pie vīriešu dzimtes lietvārda ir sieviešu dzimtes galotne, bet pie sieviešu dzimtes lietvārda tās nav.
  subjunctive-for-future: Pēc $1 gaidāmu notikumu izsaka ar konjunktīvu, nevis ar parasto tagadni vai nākotni.
  form-of-word: Vārdam $1 šādā lietojumā ir īpaša forma – $2.
  person-ending-on: Šeit personas galotni pievieno vārdam $1.
  subject-as-owner: Šādā palīgteikumā darītāju iezīmē kā īpašnieku, un darbības vārds iegūst attiecīgo piederības izskaņu.
  neutral-degree-word: Īpašības vārds viens pats liek domāt par salīdzinājumu. $1 to padara par vienkāršu apgalvojumu un ne vienmēr nozīmē ļoti.
  sums-up-before-verb: $1 apkopo visus iepriekš nosauktos cilvēkus, lietas vai gadījumus un ir pirms darbības vārda.
  result-reachable: Starp darbību un tās rezultātu $1 rāda, vai šo rezultātu var sasniegt.
  verb-partner-position: Priedēklis vai vārds, kas ar darbības vārdu veido vienu veselumu, parasti ir tieši pirms tā. Noliegums, uzsvērts vārds vai pavēle to pārceļ aiz darbības vārda.
  verb-marks-definite-object: Darbības vārdam ir divējādas galotnes – vienas lieto ar noteiktu papildinātāju, otras ar jebkuru citu vai bez tā.
  word-needed: Bez $1 šī konstrukcija nav pilnīga.
  word-not-needed: Pārējie vārdi jau visu pasaka, tāpēc $1 ir lieks.
  fixed-pair: $1 un $2 darbojas pārī – ja lieto vienu, vajag arī otru.
  fixed-expression: $1 ir stabils izteiciens. Iegaumē to visu, nemainot vārdus un to secību.
  verb-takes-preposition: Vārdam $1 papildinājumu piesaista ar $2. Iegaumē abus kopā.
  verb-takes-direct-object: Vārdam $1 papildinātāju pievieno tieši, bez prievārda.
  word-for-this-sense: Šajā nozīmē vajadzīgs $1. Līdzīgo $2 lieto citos gadījumos.
  form-needed: Šajā konstrukcijā vajadzīgā forma ir $1.
  form-matches-speaker: Šis vārds ir atkarīgs no tā, kas runā, piemēram, vīrietis vai sieviete.
  form-matches-listener: Formai jāatbilst uzrunātajiem – viņu dzimumam, skaitam un tam, cik labi viņus pazīst.
  negation-with: Šādā teikumā noliegumu izsaka $1.
  negation-around-verb: Noliegumam ir divas daļas – $1 ir pirms darbības vārda, bet $2 aiz tā.
  question-with: Pievienojot $1, apgalvojums kļūst par jautājumu, uz kuru atbild ar jā vai nē.
  question-by-intonation: Jautājumā var palikt stāstījuma vārdu secība. To atšķir tikai intonācija vai jautājuma zīme.
  question-by-alternatives: Jautā, nosaucot apgalvojumu un noliegumu kopā, piemēram, $1.
  have-with: $1 izsaka, ka kādam kaut kas ir. Īpašnieks ir teikuma priekšmets, bet lieta – papildinātājs.
  have-as-existence: Piederību izsaka ar $1, pasakot, ka lieta ir īpašniekam vai pie viņa.
  existence-with: $1 izsaka, ka kaut kas pastāv vai kaut kur atrodas.
  absence-with: $1 izsaka, ka kaut kur vai kādam kaut kā nav.
  like-with: Ar $1 tas, kuram patīk, ir teikuma priekšmets, bet tas, kas patīk, – papildinātājs.
  liked-thing-is-subject: Ar $1 teikuma priekšmets ir tas, kas patīk vai ko grib, nevis cilvēks, kurš tā jūtas.
  want-with: $1 izsaka, ko kāds grib dabūt vai darīt.
  command-form: Lai kādam liktu ko darīt, lieto pavēles izteiksmi. Klausītājs nav jānosauc.
  negative-command-with: Lai kādam liktu ko nedarīt, lieto $1.
  suggestion-with: Ar $1 ierosina kaut ko darīt kopā.
  ability-with: $1 izsaka, ka kāds spēj kaut ko darīt.
  skill-or-possibility: $1 lieto par apgūtu prasmi, bet $2 – par to, ko ļauj apstākļi.
  past-with: $1 rāda, ka darbība jau ir notikusi.
  past-negation-with: Lai pateiktu, ka kaut kas nenotika, lieto $1.
  future-with: $1 rāda, ka darbība vēl tikai notiks.
  plan-with: $1 rāda, ka darbība ir kāda nodoms.
  progressive-with: $1 rāda, ka darbība norisinās tajā brīdī, par kuru runā.
  simple-form-for-progress: Parastā darbības vārda forma der arī darbībai, kas pašlaik norisinās. To var precizēt laika norāde.
  adverb-with: $1 pārvērš pazīmi par darbības veidu.
  comparative-with: $1 rāda, ka vienam kāda īpašība piemīt vairāk nekā otram.
  than-with: $1 norāda uz to, ar ko salīdzina.
  superlative-with: $1 izceļ to, kam kāda īpašība piemīt visvairāk.
  equality-with: $1 izsaka, ka diviem kāda īpašība piemīt vienādā mērā.
  necessity-with: $1 izsaka, ka kaut kas ir jādara.
  advice-with: $1 rāda, ka darbība ir ieteicama, nevis obligāta.
  reason-with: $1 norāda iemeslu. Otra daļa pasaka, ko tas izskaidro.
  contrast-with: $1 saista divas domas, ja otrā ir pretēja tam, ko liek gaidīt pirmā.
  consequence-with: $1 ved no fakta pie tā sekām.
  request-with: $1 pārvērš pavēli par pieklājīgu lūgumu.
  experience-with: Ar $1 runā par to, vai kaut kas dzīvē vispār ir piedzīvots.
  already-with: $1 izsaka, ka kaut kas līdz šim brīdim ir noticis, varbūt ātrāk, nekā gaidīts.
  still-with: $1 izsaka, ka situācija turpinās bez pārmaiņām.
  not-yet-with: $1 lieto, ja kaut kas līdz šim nav noticis, bet ir gaidāms.
  that-clause-with: $1 veselu apgalvojumu padara par to, ko kāds saka, domā vai zina.
  when-with: Ar $1 viens notikums norāda laiku, kad notiek otrs.
  relative-with: $1 piesaista lietvārdam raksturojošu palīgteikumu un palīdz saprast, kurš ir domāts.
  relative-word-form: Attieksmes vietniekvārdu saskaņo ar raksturoto lietvārdu, bet locījumu nosaka tā loma palīgteikumā.
  relative-by-verb-form: Darbības vārda forma $1 ļauj veselai teikuma daļai raksturot lietvārdu bez attieksmes vietniekvārda.
  relative-correlative: $1 ievada raksturojošu palīgteikumu, un $2 virsteikumā uz to norāda.
  condition-with: $1 norāda nosacījumu, kas tiešām var piepildīties. Otra daļa nosauc sekas.
  unless-with: $1 norāda vienīgo gadījumu, kad galvenais apgalvojums nebūtu spēkā.
  as-long-as-with: $1 izsaka, ka viens ir spēkā tik ilgi, kamēr ir spēkā otrs.
  background-and-event: $1 rāda, kas tobrīd norisinājās, bet $2 – kas tajā laikā atgadījās.
  before-with: $1 norāda vēlāko darbību – galvenais notiek pirms tās.
  after-with: $1 norāda darbību, ko pabeidz vispirms. Galvenais notiek pēc tās.
  purpose-with: $1 norāda darbības nolūku – mērķi, ko kāds cer sasniegt.
  purpose-for-other-with: $1 norāda nolūku ar citu darītāju – viens rīkojas, lai varētu notikt kas cits.
  reported-tense-shifts: Atstāstot agrāk teikto, darbības vārda laiks atkāpjas soli pagātnē.
  reported-tense-stays: Atstāstījumā paliek tas pats laiks, ko lietojis runātājs.
  indirect-question-with: $1 iezīmē jautājumu, kas iekļauts citā teikumā.
  indirect-question-order: Citā teikumā iekļautam jautājumam ir palīgteikuma, nevis tieša jautājuma vārdu secība.
  ask-someone-with: $1 norāda darbību, ko kādam citam lūdz vai liek veikt.
  duration-with: $1 norāda, cik ilgi kaut kas turpinās.
  since-with: Ar $1 laiku skaita no sākuma brīža līdz šim.
  past-habit-with: $1 izsaka to, kas agrāk notika regulāri un varbūt vairs nenotiek.
  start-stop-with: $1 rāda, ka darbība sākas, turpinās vai beidzas.
  become-with: $1 rāda pāreju jaunā stāvoklī.
  passive-with: Ar $1 teikums vēsta, kas ar kādu vai kaut ko tiek darīts. Darītāju var nenosaukt.
  agent-with: $1 norāda darītāju, ja teikums ir par to, uz ko darbība vērsta.
  people-in-general-with: Ar $1 runā par to, ko cilvēki dara vispār, nevienu nenosaucot.
  possibility-with: $1 rāda, ka kaut kas ir iespējams, bet nav droši zināms.
  deduction-with: $1 iezīmē secinājumu, ko runātājs izdara pēc pazīmēm.
  seeming-with: $1 izsaka iespaidu, neapgalvojot, ka tas ir fakts.
  too-much-with: $1 izsaka, ka kaut kas pārsniedz vajadzīgo mēru.
  enough-with: $1 izsaka, ka kaut kas sasniedz vajadzīgo mēru.
  although-with: Ar $1 atzīst kādu faktu, bet galvenais apgalvojums tik un tā ir spēkā.
  unreal-condition-with: $1 norāda nosacījumu, kas ir tikai iedomāts un neatbilst īstenībai.
  unreal-result-with: $1 rāda, kas notiktu, ja viss būtu citādi.
  past-form-for-unreal: Pagātnes forma te rāda attālumu no īstenības, nevis pagājušu laiku.
  wish-with: $1 izsaka vēlēšanos, lai būtu citādi, nekā ir.
  unreal-past-with: Ar $1 iztēlojas pagātni, kādas nebija un ko vairs nevar mainīt.
  should-have-with: Ar $1 atskatās uz to, kas būtu bijis pareizi, un liek saprast, ka notika citādi.
  have-done-with: $1 rāda, ka darbu pasūta viens, bet paveic kāds cits.
  causative-with: $1 rāda, ka kāds vai kaut kas liek otram rīkoties.
  permission-with: $1 rāda, ka kādam ir atļauts kaut ko darīt.
  degree-result-with: $1 saista augstu pakāpi ar sekām, ko tā rada.
  the-more-with: $1 norāda vienu pārmaiņu, bet $2 – otru, kas notiek līdz ar to.
  in-step-with: $1 rāda, ka viens mainās līdz ar otru.
  earlier-past-with: $1 rāda, ka tas jau bija noticis pirms kāda cita brīža pagātnē.
  as-soon-as-with: $1 rāda, ka viens notikums nekavējoties seko otram.
  until-with: $1 norāda robežu, līdz kurai kaut kas turpinās.
  empty-negative: Ar $1 darbības vārdam ir noliegums, kas pieder pie konstrukcijas un neko nenoliedz.
  not-only-with: $1 rāda, ka pirmais vēl nav viss, un $2 pievieno vēl ko.
  either-or-with: Ar $1 nosauc iespējas, no kurām jāīstenojas vienai.
  neither-nor-with: Ar $1 pēc kārtas noraida katru nosaukto iespēju.
  whose-with: $1 raksturo cilvēku vai lietu ar to, kas tiem pieder.
  where-clause-with: $1 raksturo vietu ar to, kas tur notiek.
  extra-information: Šī daļa garāmejot piebilst kādu faktu. Kurš ir domāts, būtu skaidrs arī bez tās.
  instead-with: $1 norāda to, no kā atsakās par labu kam citam.
  without-doing-with: $1 norāda darbību, kas galvenās darbības laikā nenotiek.
  preference-with: $1 salīdzina divas iespējas un rāda, kurai dod priekšroku.
  hearsay-with: Ar $1 atstāsta to, ko runā vai uzskata, par to negalvojot.
  demand-takes-form: Ieteiktais vai pieprasītais vēl nav fakts, tāpēc darbības vārda forma ir $1.
  whereas-with: $1 nostata blakus divus faktus, lai parādītu to atšķirību.
  despite-with: $1 norāda šķērsli, kas iznākumu nemaina.
  even-if-with: Ar $1 iztēlojas kādu gadījumu un pasaka, ka iznākums būtu tas pats.
  single-out-with: $1 izceļ vienu teikuma daļu – tieši šo un nevienu citu.
  lead-up-with: Daļa ar $1 rada gaidas, un pārējais teikums atklāj galveno.
  no-matter-with: $1 atstāj pakāpi vai izvēli atklātu – iznākums jebkurā gadījumā ir tas pats.
  whether-or-not-with: $1 aptver abas iespējas un rāda, ka neviena no tām iznākumu nemaina.
  mixed-condition: Nosacījumā iztēlojas citādu pagātni, un sekas rāda, kā būtu tagad.
  past-deduction-with: Ar $1 no tagad zināmā secina, kas droši vien noticis agrāk.
  accompanying-with: $1 norāda darbību vai stāvokli, kas norisinās līdztekus galvenajai darbībai.
  shared-subject: Šai īsajai daļai nav sava teikuma priekšmeta. Darītājs ir tas pats, kas galvenajai darbībai.
  action-as-noun-with: $1 padara darbību par lietvārdu, tāpēc tā var būt teikuma priekšmets vai papildinātājs.
  formal-link-with: Ar $1 lietišķā stilā nosauc apgalvojuma pamatu vai jautājumu, uz kuru tas attiecas.
  tendency-with: $1 izsaka, ka kaut kas notiek bieži, neapgalvojot, ka vienmēr.
  partial-denial-with: $1 noliedz tikai daļu no apgalvojuma vai vienu tā izpratni. Pārējais var būt patiess.
  provided-with: $1 izvirza prasību – vienošanās ir spēkā tikai tad, ja to izpilda.
  in-case-with: $1 norāda to, kas varētu notikt un kam ir vērts sagatavoties.
  otherwise-with: $1 ievada to, kas notiks, ja nupat teikto neizdarīs.
  only-after-with: $1 uzsver, ka kaut kas notiek tieši tad un ne agrāk.
  as-if-with: $1 salīdzina situāciju ar tādu, kas ir tikai iedomāta.
  just-as-with: $1 velk paralēli – kas ir spēkā vienā gadījumā, ir spēkā arī otrā.
  let-alone-with: $1 saista divus gadījumus – ja jau viens ir apšaubāms, par otru nevar būt ne runas.
  far-from-with: $1 noraida raksturojumu un liek saprast, ka patiesībai tuvāk ir pretējais.
  not-so-much-with: $1 salīdzina divus raksturojumus un vienu atvirza par labu precīzākajam.
  double-negative: Divi noliegumi te viens otru atceļ un veido piesardzīgu vai uzsvērtu apgalvojumu.
  understatement-with: Ar $1 izsakās atturīgi, ļaujot klausītājam saprast ko daudz spēcīgāku.
  rhetorical-question: Uz šo jautājumu atbildi negaida. Tas pauž domu, liekot saprast, ka atbilde ir acīmredzama.
  parallel-halves: Abas puses ir veidotas vienādi, tāpēc atšķirīgie vārdi izceļas.
  formal-duty-with: Oficiālos tekstos $1 nosaka, kas kādam ir jādara.
  formal-right-with: Oficiālos tekstos $1 nosaka, ko kādam ir tiesības darīt.
  remote-condition-with: Ar $1 lietišķā stilā paredz gadījumu, kas ir maz ticams, bet iespējams.
  extent-with: Ar $1 runā par to, cik lielā mērā kaut kas ir patiess, nevis par to, vai tas ir patiess.
  deny-inference-with: $1 neapšauba faktu, bet noraida secinājumu, ko no tā varētu izdarīt.
  soften-with: $1 padara teikto mazāk tiešu un atstāj vietu otra viedoklim.
  tactful-refusal-with: Ar $1 atteikumu pasniedz kā nožēlu vai apstākļu sakritību, nevis kā nevēlēšanos.
  literary-form: $1 pieder pie oficiālās vai grāmatu valodas. Ikdienā lieto vienkāršāku formu.
  foreshadow-with: Ar $1 no kāda brīža pagātnē raugās uz to, kas vēl tikai notiks.
  nested-clauses: Viens palīgteikums ir iekļauts otrā. Katram ir sava vārdu secība, un lielākajā tas darbojas kā viens veselums.
  were-it-not-with: Ar $1 iztēlojas, ka kaut kā nebūtu, lai parādītu, ka tieši tas visu izšķīra.
  on-the-verge-with: $1 norāda uz brīdi tieši pirms kāda notikuma.
  nearly-with: $1 izsaka, ka kaut kas gandrīz notika, tomēr nenotika.
  repeat-left-out: Vārdus, kas tikai atkārtotos, izlaiž. Klausītājs tos saprot no otras teikuma puses.
  stand-in-word: $1 aizstāj jau pateiktus vārdus, lai tie nebūtu jāatkārto.
  former-latter-with: $1 norāda uz pirmo no divām minētajām lietām, bet $2 – uz otro.
  respectively-with: $1 sasaista divus uzskaitījumus pēc kārtas – pirmo ar pirmo, otro ar otro.
  concede-return-with: Ar $1 kaut ko atzīst, bet ar $2 atgriežas pie tā, ko runātājs īstenībā grib pateikt.
  all-the-more-with: $1 izsaka, ka kāds iemesls kaut ko vēl vairāk pastiprina.
