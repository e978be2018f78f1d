labels:
  DEFINITE: articol hotărât
  INDEFINITE: articol nehotărât
  SINGULAR: singular
  PLURAL: plural
  DUAL: dual
  MASCULINE: masculin
  FEMININE: feminin
  NEUTER: neutru
  COMMON_GENDER: gen comun
  ANIMATE: însuflețit
  INANIMATE: neînsuflețit
  NOUN_CLASS: clasă nominală
  CLASSIFIER: cuvânt de numărare
  FIRST_PERSON: persoana întâi
  SECOND_PERSON: persoana a doua
  THIRD_PERSON: persoana a treia
  INCLUSIVE: inclusiv tu
  EXCLUSIVE: fără tine
  SUBJECT: subiect
  OBJECT: complement direct
  TOPIC: temă
  FOCUS: evidențiere
  EMPHASIS: întărire
  CONTRAST: contrast
  NOMINATIVE: nominativ
  ACCUSATIVE: acuzativ
  GENITIVE: genitiv
  DATIVE: dativ
  INSTRUMENTAL: instrumental
  LOCATIVE: locativ
  PREPOSITIONAL: prepozițional
  ABLATIVE: ablativ
  VOCATIVE: vocativ
  PARTITIVE: partitiv
  ERGATIVE: cazul agentului
  OBLIQUE: caz oblic
  COMITATIVE: împreună cu
  ABESSIVE: fără
  INESSIVE: în interior
  ELATIVE: din interior
  ILLATIVE: spre interior
  ADESSIVE: pe, la
  ALLATIVE: spre, către
  SUPERESSIVE: pe
  SUBLATIVE: spre suprafață
  DELATIVE: de pe, despre
  ESSIVE: în calitate de
  TRANSLATIVE: transformare în
  TERMINATIVE: până la
  POSSESSIVE: posesiv
  CONSTRUCT: substantiv legat
  EZAFE: vocală de legătură
  PRESENT: prezent
  PAST: trecut
  FUTURE: viitor
  PERFECT: perfect
  PAST_PERFECT: mai mult ca perfect
  IMPERFECT: imperfect
  AORIST: trecut simplu
  PROGRESSIVE: în desfășurare
  HABITUAL: acțiune obișnuită
  PERFECTIVE: acțiune încheiată
  IMPERFECTIVE: durată sau repetare
  EXPERIENTIAL: experiență trecută
  RESULTATIVE: rezultat
  DURATIVE: stare de durată
  CHANGE_OF_STATE: situație nouă
  DIRECTIONAL: direcție
  INDICATIVE: indicativ
  SUBJUNCTIVE: conjunctiv
  CONDITIONAL: condițional
  IMPERATIVE: imperativ
  JUSSIVE: jusiv
  OPTATIVE: optativ
  VOLITIONAL: intenție
  NECESSITATIVE: necesitate
  POTENTIAL: putință
  EVIDENTIAL: auzit sau dedus
  PRESUMPTIVE: prezumtiv
  INFINITIVE: infinitiv
  SUPINE: supin
  STEM: radical
  PARTICIPLE: participiu
  GERUND: gerunziu
  CONVERB: formă verbală conectivă
  VERBAL_NOUN: substantiv verbal
  ATTRIBUTIVE: formă atributivă
  ADVERBIAL: formă adverbială
  PASSIVE: pasiv
  CAUSATIVE: a face să
  REFLEXIVE: reflexiv
  RECIPROCAL: reciproc
  APPLICATIVE: făcut pentru cineva
  ACTOR_VOICE: accent pe agent
  OBJECT_VOICE: accent pe obiect
  LOCATIVE_VOICE: accent pe țintă
  COMPARATIVE: comparativ
  SUPERLATIVE: superlativ
  FAMILIAR: familiar
  POLITE: politicos
  HONORIFIC: respectuos
  HUMBLE: formă de modestie
  SOFTENER: cuvânt de atenuare
  QUESTION: întrebare
  RELATIVE: care
  LINKER: cuvânt de legătură
  QUOTATIVE: marcă de citare
  NOMINALIZER: formează un substantiv
  NEGATIVE: negație
  AUXILIARY: verb auxiliar
  COPULA: a fi
  PLACEHOLDER: element formal
  IMPERSONAL: impersonal
  PARTICLE: particulă
  PART: cealaltă parte

notes:
  subject-first: Subiectul deschide de obicei propoziția, ca să se știe imediat despre cine sau despre ce este vorba.
  subject-before-verb: "Subiectul stă înaintea verbului: întâi cine sau ce, apoi ce face."
  subject-after-verb-second: Când propoziția începe cu altceva, verbul rămâne pe locul al doilea, iar subiectul trece după el.
  subject-after-verb: Întâi vine verbul, apoi subiectul arată despre cine sau despre ce este vorba.
  subject-after-verb-in-question: În întrebare, subiectul trece după verb sau după auxiliar, dacă există unul.
  subject-before-complement: Întâi numești persoana sau lucrul, apoi spui ce este sau cum este.
  subject-after-complement: Întâi vine descrierea, apoi persoana sau lucrul descris.
  new-subject-last: Un subiect care aduce o informație nouă este lăsat la sfârșit.
  existing-thing-after-verb: Ca să spui că există ceva, începi cu verbul, apoi numești lucrul.
  placeholder-subject: $1 ține locul subiectului lângă verb, dar nu denumește nimic.
  verb-after-subject: "Verbul urmează după subiect: spui cine sau ce, apoi ce face sau ce este."
  verb-second: În propoziția principală, verbul stă pe locul al doilea, indiferent ce se află pe primul.
  verb-last: Verbul încheie propoziția. Cine, ce, unde și când se spun înaintea lui.
  verb-last-after: După $1, verbul se pune abia la sfârșitul propoziției.
  verb-last-in-subclause: Într-o propoziție subordonată, verbul trece la sfârșit.
  verb-first: "Verbul deschide de obicei propoziția: întâi ce se întâmplă, apoi cine ia parte."
  verb-first-no-subject: Aici subiectul nu este exprimat, așa că propoziția poate începe direct cu verbul.
  verb-first-after-clause: Propoziția de la început ocupă primul loc, așa că verbul principal vine imediat după ea.
  verb-first-in-question: Verbul pus la început anunță o întrebare la care se răspunde cu da sau nu.
  verb-first-in-command: Un îndemn începe cu verbul, ca să se înțeleagă imediat ce este de făcut.
  verb-after-question-word: Partea interogativă stă la început, iar verbul vine imediat după ea.
  verb-after-opener: Primele cuvinte fixează punctul de plecare, apoi verbul spune ce se întâmplă.
  verb-after-linker: Cuvântul de legătură deschide propoziția, iar verbul urmează ca într-un enunț obișnuit.
  verb-before-object: Întâi vine verbul, apoi cuvintele care îi întregesc sensul.
  verb-after-object: Întâi vin cuvintele care întregesc sensul verbului, apoi verbul.
  verb-before-clause: Verbul vine primul și introduce propoziția care întregește ideea.
  verb-before-new-subject: Când propoziția prezintă o persoană nouă sau un lucru nou, verbul vine primul și îi pregătește apariția.
  verb-before-subject-after: Când propoziția începe cu $1, verbul trece înaintea subiectului.
  verb-first-in-condition: Verbul pus la început arată că propoziția este o condiție, fără niciun cuvânt de legătură.
  verb-after-experiencer: Întâi vine persoana care simte, are nevoie sau are ceva, apoi verbul.
  second-verb-last: Doar prima parte a verbului stă spre început. Restul trece la sfârșitul propoziției.
  second-verb-follows: Primul verb stă în față, iar partea care îi întregește sensul vine după el.
  helper-before-verb: Auxiliarul stă înaintea verbului care denumește acțiunea.
  helper-after-verb: Întâi se spune acțiunea. Auxiliarul urmează și adaugă timpul, putința, necesitatea sau atitudinea.
  main-verb-before-helper: Verbul care denumește acțiunea stă înaintea auxiliarului.
  verbs-together: Părțile verbului stau alături și formează un tot.
  verbs-in-time-order: "Verbele înșirate urmează ordinea faptelor: ce se întâmplă întâi se spune întâi."
  result-after-verb: Întâi vine acțiunea, apoi cuvântul care îi arată rezultatul sau direcția.
  object-after-verb: "Complementul urmează după verb: întâi acțiunea, apoi persoana sau lucrul asupra căruia se răsfrânge."
  object-before-verb: "Complementul stă înaintea verbului: întâi pe cine sau ce, apoi acțiunea."
  object-between-verbs: Cele două părți ale verbului formează un cadru, iar complementul stă între ele.
  object-after-subject: Cel care face acțiunea este numit de obicei înaintea celui care o suferă.
  object-after-receiver: Întâi spui cine primește, apoi ce primește.
  object-before-receiver: Întâi numești lucrul dat, apoi spui la cine sau la ce ajunge.
  object-before-verb-with: $1 aduce complementul în fața verbului, care arată apoi ce se face cu el.
  receiver-before-object: Persoana care primește este numită înaintea lucrului dat, arătat sau spus.
  receiver-after-object: Întâi numești lucrul, apoi persoana la care ajunge.
  receiver-after-verb: Persoana căreia îi este destinată acțiunea vine după verb.
  receiver-before-verb: Persoana căreia îi este destinată acțiunea este numită înaintea verbului.
  pronoun-before-verb: Pronumele scurt, neaccentuat, stă în fața verbului, chiar dacă un substantiv ar sta după el.
  pronoun-attached-after-verb: La această formă verbală, pronumele scurt vine după verb și se leagă de el.
  pronoun-early: Pronumele scurt trimite la ceva deja cunoscut, așa că vine devreme, înaintea detaliilor noi.
  clitic-second: Cuvintele scurte, neaccentuate, nu pot deschide propoziția. Ele vin imediat după primul cuvânt sau grup de cuvinte.
  clitic-cluster: Cuvintele scurte, neaccentuate, se sprijină pe cuvântul dinainte și se așază într-o ordine fixă.
  complement-after-verb: Ce este sau ce devine cineva ori ceva se spune după verb.
  complement-before-verb: Ce este sau ce devine cineva ori ceva se spune înaintea verbului.
  complement-after-subject: Descrierea vine după persoana sau lucrul la care se referă.
  complement-first: Descrierea deschide propoziția, fiind lucrul cel mai important pentru vorbitor.
  complement-after-object: Întâi numești complementul, apoi spui ce este, ce devine sau cum este numit.
  topic-first: Propoziția arată întâi despre ce este vorba, apoi spune ceva despre acel lucru.
  topic-before-comment: Tema stă înaintea a ceea ce se spune despre ea, chiar dacă alte cuvinte fixează mai întâi cadrul.
  subject-after-topic: Tema fixează cadrul, apoi subiectul arată cine sau ce contează în acest cadru.
  focus-before-verb: Locul aflat chiar în fața verbului este al informației noi sau al celei mai importante.
  verb-after-focus: Verbul vine imediat după cuvintele pe care cade accentul.
  focus-last: Ce se știe deja vine la început, iar partea nouă sau importantă este lăsată la sfârșit.
  emphasis-first: O parte mutată la început capătă greutate sau este pusă în contrast cu altceva.
  experiencer-first: Persoana care simte, are nevoie sau are ceva stă la început, deși nu este subiectul gramatical.
  experiencer-before-verb: Persoana vizată este numită înaintea cuvântului care arată ce simte, ce îi trebuie sau ce are.
  experiencer-after-verb: Întâi vine sentimentul, nevoia sau starea, apoi persoana vizată.
  thing-after-experiencer: Întâi este numită persoana, apoi ceea ce are, îi place sau îi trebuie.
  doer-after-verb: Cel care face acțiunea vine după verb, chiar dacă propoziția este despre altceva.
  doer-before-verb: Cel care face acțiunea stă înaintea verbului, chiar dacă nu este subiectul lui gramatical.
  time-first: Indicația de timp poate deschide propoziția, fixând cadrul pentru tot ce urmează.
  time-before-verb: Întâi fixezi timpul, apoi spui ce se întâmplă sau cum stau lucrurile.
  time-after-verb: Timpul se indică după verb, dacă nu este adus în față ca să fixeze cadrul.
  time-after-subject: Timpul se indică devreme, imediat după persoana sau lucrul despre care este vorba.
  time-before-place: Când apar amândouă, timpul stă de obicei înaintea locului.
  frequency-before-verb: Cuvintele scurte de felul „des”, „deja” sau „încă” stau înaintea verbului principal.
  frequency-after-verb: Cuvintele scurte de felul „des”, „deja” sau „încă” vin după verbul care arată timpul.
  duration-after-verb: Cât timp sau de câte ori se întâmplă ceva se spune după verb.
  place-first: Locul poate deschide propoziția, fixând cadrul pentru ce se află sau se întâmplă acolo.
  place-after-verb: "Întâi vine verbul, apoi locul: unde, încotro sau de unde."
  place-before-verb: Unde, încotro sau de unde se spune înaintea verbului.
  place-before-time: "Locul stă de obicei înaintea timpului: întâi unde, apoi când."
  place-after-subject: Întâi numești persoana sau lucrul, apoi spui unde.
  destination-after-verb: Locul în care ajunge cineva sau ceva vine după verb, ca urmare a acțiunii.
  manner-after-verb: Întâi numești acțiunea, apoi adaugi cum, de ce, cât sau cu cine.
  manner-before-verb: Cum, de ce, cât sau cu cine se spune înaintea verbului.
  manner-after-object: Verbul și complementul lui rămân împreună, iar împrejurările vin după ele.
  manner-first: O cauză sau o împrejurare poate deschide propoziția, ca fundal pentru ce urmează.
  detail-before-description: Cuvintele care gradează sau restrâng o descriere stau înaintea ei.
  detail-after-description: Întâi vine descrierea, apoi cuvintele care o gradează sau o restrâng.
  detail-between-verbs: Detaliile acțiunii stau în cadrul format de cele două părți ale verbului.
  coverb-before-verb: Grupul cu $1 pregătește terenul, așa că stă înaintea acțiunii sau a descrierii principale.
  standard-before-adjective: Întâi spui cu ce compari, apoi însușirea comparată.
  standard-after-adjective: Întâi numești însușirea, apoi spui cu ce compari.
  comparison-first: Când două lucruri se schimbă împreună, fiecare jumătate începe cu cuvintele care arată creșterea sau scăderea.
  long-phrase-last: Un grup lung de cuvinte sau o completare poate rămâne la sfârșit, ca să nu rupă miezul propoziției.
  question-word-first: Cuvântul interogativ deschide propoziția, ca să se știe imediat ce se întreabă.
  question-word-in-place: Cuvântul interogativ nu trece la început. El stă acolo unde ar sta răspunsul.
  question-word-before-verb: Cuvântul interogativ stă chiar în fața verbului, unde cade accentul principal.
  question-particle-first: $1 deschide propoziția și o transformă în întrebare.
  question-particle-last: $1 la sfârșit marchează o întrebare. Celelalte cuvinte își păstrează ordinea obișnuită.
  question-particle-after-focus: $1 formează întrebarea și vine imediat după cuvântul la care se referă ea.
  negation-before-verb: Negația stă înaintea verbului pe care îl neagă.
  negation-after-verb: Negația vine după verbul care arată timpul.
  negation-before-verb-in-subclause: Într-o propoziție subordonată, negația trece înaintea verbului.
  negation-before-denied: Negația stă chiar în fața părții pe care o neagă.
  negation-after-denied: Întâi numești lucrul sau însușirea, apoi adaugi negația.
  negation-first: Negația deschide propoziția și neagă ce urmează.
  negation-last: Negația vine la sfârșit și neagă ce s-a spus înaintea ei.
  verb-after-negation: Întâi vine negația, apoi verbul pe care îl neagă.
  adverb-before-verb: Un cuvânt scurt care restrânge sau nuanțează enunțul stă înaintea acțiunii sau a descrierii.
  adverb-after-verb: Un cuvânt scurt care restrânge sau nuanțează enunțul vine după verbul care arată timpul.
  comment-first: Un cuvânt care exprimă părerea vorbitorului despre întregul enunț poate sta în fața acestuia.
  particle-first: $1 deschide propoziția și anunță ce fel de mesaj urmează.
  particle-second: $1 nu poate deschide propoziția. Vine după primul cuvânt sau grup de cuvinte.
  particle-last: $1 vine la sfârșit și nuanțează tot ce s-a spus înainte.
  particle-before-focus: $1 stă chiar în fața cuvintelor pe care le evidențiază. În alt loc ar schimba sensul.
  particle-after-focus: $1 stă imediat după cuvintele pe care le evidențiază. În alt loc ar schimba sensul.
  marker-before-verb: $1 stă înaintea verbului și arată când are loc acțiunea sau în ce stadiu se află.
  marker-after-verb: $1 vine după verb și arată dacă acțiunea s-a încheiat, este în curs sau abia urmează.
  response-first: Salutul, reacția sau răspunsul scurt stă la început, în afara propoziției care urmează.
  address-first: Numele spus la început atrage atenția interlocutorului. El stă în afara propoziției.
  address-last: Numele interlocutorului se poate adăuga la sfârșit, după ce mesajul este complet.
  courtesy-before-verb: Formula de politețe stă înaintea verbului și îndulcește cererea de la bun început.
  courtesy-last: O formulă de politețe la sfârșit face întregul enunț politicos.
  tag-last: O întrebare scurtă adăugată la sfârșit îl invită pe interlocutor să confirme.
  aside-after-phrase: O precizare făcută în treacăt vine după cuvintele la care se referă. Propoziția ar fi completă și fără ea.
  fragment-alone: Un răspuns scurt sau o exclamație nu cere o propoziție întreagă. Restul reiese din situație.
  linker-first: Cuvântul de legătură deschide propoziția și arată cum se leagă ea de rest.
  linker-last: Cuvântul de legătură încheie propoziția și o leagă de restul frazei.
  linker-between-clauses: Acest cuvânt unește două propoziții de același rang și stă între ele. Fiecare își păstrează ordinea.
  linker-opens-sentence: Un cuvânt de legătură pus la început leagă enunțul de ce s-a spus înainte.
  linker-after-subject: Acest cuvânt de legătură stă în interiorul propoziției, după persoana sau lucrul despre care este vorba.
  linker-after-verb: Acest cuvânt de legătură vine după verb, în loc să deschidă propoziția.
  linker-before-verb: Acest cuvânt de legătură stă înaintea acțiunii sau a descrierii pe care o introduce.
  linker-takes-first-place: $1 ocupă primul loc în propoziție, așa că verbul urmează imediat.
  correlative-opens-main: $1 reia propoziția dinainte și introduce ce decurge din ea.
  relative-word-first: Cuvântul care trimite la substantiv deschide propoziția atributivă, orice rol ar avea în ea.
  opener-first: $1 deschide propoziția, orice rol ar avea în ea, și aduce cu sine cuvintele din același grup.
  relative-after-noun: Întâi numești persoana sau lucrul. Propoziția care îl descrie vine după aceea.
  relative-before-noun: Întâi vine toată propoziția atributivă, apoi substantivul pe care îl descrie.
  clause-before-main: Propoziția care arată împrejurările vine prima și pregătește ideea principală.
  clause-after-main: Întâi vine ideea principală, apoi această propoziție o explică sau o întregește.
  content-before-verb: Întâi vine ceea ce se spune, se crede sau se dorește, apoi verbul care relatează.
  content-after-verb: Ceea ce se spune, se crede sau se dorește vine după verbul introductiv.
  quotative-after-quote: $1 încheie vorbele sau gândurile relatate, ca niște ghilimele rostite.
  converb-before-main: Acest verb își încheie propoziția cu o formă de legătură, semn că acțiunea principală abia urmează.
  infinitive-last: Infinitivul își încheie grupul, după toate cuvintele care țin de el.
  infinitive-first: Această formă verbală nu are nevoie de subiect propriu. Ea deschide grupul, iar detaliile urmează.
  reporting-verb-after-quote: După cuvintele citate, verbul de zicere stă înaintea vorbitorului.
  subject-after-particle: După $1 nu poate urma direct un verb. Întâi vine subiectul, ca substantiv sau ca pronume atașat.
  adjective-before-noun: Adjectivul stă înaintea substantivului.
  adjective-after-noun: Întâi vine substantivul, apoi cuvântul care îl descrie.
  word-before-noun: $1 stă înaintea substantivului de care ține.
  word-after-noun: $1 vine după substantivul de care ține.
  word-before-word: Când apar împreună, $1 stă înainte de $2.
  owner-before-thing: Întâi este numit posesorul, apoi ceea ce îi aparține.
  owner-after-thing: Întâi numești lucrul, apoi spui al cui este.
  definite-known: $1 arată că interlocutorul știe despre ce persoană sau lucru este vorba.
  indefinite-new: $1 introduce o persoană sau un lucru despre care interlocutorul nu știe încă.
  definite-ending: O terminație, nu un cuvânt separat, arată că este vorba despre ceva anume, cunoscut.
  definite-for-general: Un substantiv care denumește o întreagă categorie sau o idee în general primește articol hotărât.
  definite-repeated: Când substantivul este hotărât, și cuvântul care îl descrie este marcat ca hotărât.
  no-article: Substantivul nu primește articol când denumește un rol, o materie sau o categorie, nu un lucru anume.
  partitive-amount: $1 arată o cantitate neprecizată din ceva, nu întregul.
  article-agrees: Articolul se acordă cu substantivul.
  adjective-agrees: Adjectivul se acordă cu persoana sau cu lucrul pe care îl descrie.
  adjective-ending-after: Terminația adjectivului depinde de ce stă înaintea lui, aici $1.
  adjective-is-verb: Adjectivul poate funcționa singur ca verb, așa că nu are nevoie de „a fi”.
  word-agrees-with: $1 se acordă cu $2 și își schimbă forma odată cu acest cuvânt.
  noun-gender: "Cuvintele care însoțesc substantivul $1 se acordă cu genul lui: $2."
  noun-class-agrees: Substantivul $1 aparține unei clase, iar cuvintele care se referă la el primesc marca acelei clase.
  things-plural-as-singular: Pe lângă un plural care denumește lucruri, nu oameni, cuvintele acordate rămân la singular.
  plural-form: Este vorba despre mai multe ființe sau lucruri, așa că se folosește pluralul.
  plural-with: $1 arată că este vorba despre mai multe ființe sau lucruri.
  word-never-changes: În această întrebuințare, $1 are o singură formă și nu se acordă cu alte cuvinte.
  doubling: Un cuvânt spus de două ori poate arăta varietatea sau repetarea ori poate avea un sens întărit sau atenuat.
  singular-after-number: Numeralul sau cuvântul de cantitate arată deja câte sunt, așa că substantivul rămâne la singular.
  number-takes-form: Cu $1, lucrul numărat sau măsurat ia forma numită $2.
  dual-for-two: Pentru exact două persoane sau lucruri există o formă aparte, diferită de plural.
  classifier-needed: Ca să numeri sau să arăți ceva, adaugi un cuvânt de numărare, precum $1.
  classifier-for-noun: "Fiecare fel de lucruri are cuvântul său de numărare: $1 se folosește cu $2."
  preposition-takes-case: După $1, substantivul și cuvintele care îl însoțesc iau forma numită $2.
  postposition-takes-case: $1 vine după substantiv, iar acesta ia forma numită $2.
  verb-takes-case: Complementul cerut de $1 ia forma numită $2. Învață-le împreună.
  subject-case: Subiectul ia forma numită $1, care îi arată rolul oriunde ar sta.
  object-case: Persoana sau lucrul asupra căruia se răsfrânge acțiunea ia forma numită $1.
  receiver-case: Persoana căreia i se dă, i se arată sau i se spune ceva apare la forma numită $1.
  owner-case: Posesorul apare la forma numită $1.
  experiencer-case: Persoana care simte, are nevoie sau are ceva apare la forma numită $1.
  complement-case: Cu acest verb, ceea ce este sau devine cineva ia forma numită $1.
  location-case: Ca să spui unde se află sau se întâmplă ceva, folosești forma numită $1.
  destination-case: Ca să spui încotro duce o mișcare, folosești forma numită $1.
  source-case: Ca să spui de unde pornește sau provine ceva, folosești forma numită $1.
  means-case: Unealta, mijlocul de transport sau însoțitorul apare la forma numită $1.
  time-case: O astfel de indicație de timp ia forma numită $1.
  negation-case: Într-o propoziție negativă, ceea ce lipsește sau este negat ia forma numită $1.
  address-form: Numele sau titlul ia o formă aparte când strigi persoana sau i te adresezi.
  specific-object-marked: Complementul este marcat când e vorba despre ceva anume și rămâne nemarcat când poate fi oricare.
  animate-object: Un complement care denumește o ființă se marchează altfel decât unul care denumește un lucru.
  whole-or-partial-object: Forma complementului arată dacă acțiunea îl cuprinde în întregime ori este parțială sau neterminată.
  ergative-doer: Cu un astfel de verb, la o acțiune încheiată, cel care o face primește o marcă aparte.
  topic-marker: $1 arată despre ce este propoziția. Restul spune ceva despre această temă.
  subject-marker: "$1 marchează subiectul: cine acționează, există sau este descris."
  object-marker: "$1 marchează complementul direct: persoana sau lucrul asupra căruia se răsfrânge acțiunea."
  receiver-marker: $1 marchează persoana la care ajunge sau pentru care se face ceva.
  place-marker: $1 arată unde se află cineva sau ceva.
  action-place-marker: $1 arată unde se petrece o acțiune, nu doar unde se află ceva.
  destination-marker: $1 arată încotro duce o mișcare.
  source-marker: $1 arată de unde pornește sau provine ceva.
  time-marker: $1 marchează momentul în care se întâmplă ceva.
  means-marker: $1 marchează unealta, mijlocul de transport sau metoda folosită.
  position-noun: $1 denumește o poziție și se alătură unui substantiv ca să arate exact unde se află ceva.
  modifier-linker: $1 leagă o descriere de cuvântul descris.
  possession-with: $1 leagă posesorul de ceea ce îi aparține.
  possessive-ending: O terminație adăugată lucrului posedat arată al cui este.
  possessive-agrees: Posesivul se acordă cu lucrul posedat.
  own-possessive: Când posesorul este subiectul aceleiași propoziții, se folosește $1.
  ezafe-link: O vocală adăugată substantivului îl leagă de descrierea sau de posesorul care urmează.
  construct-state: "Două substantive formează un lanț: întâi lucrul, apoi posesorul. Doar ultimul poate primi articol."
  pronoun-in-word: Aici pronumele este cuprins în alt cuvânt, în loc să stea separat.
  pronoun-repeats-noun: $1 trimite la cineva sau la ceva numit și în alt loc din enunț. În această construcție apar amândouă.
  reflexive-verb: Cu acest sens, verbul este însoțit de $1, care trimite la subiect.
  inclusive-we: "Ambele înseamnă „noi”: $1 îl include pe interlocutor, iar $2 nu."
  verb-agrees: Verbul se acordă cu subiectul.
  verb-agrees-gender: Această formă verbală arată și genul subiectului.
  verb-agrees-with-object: În această construcție, verbul se acordă cu obiectul acțiunii, nu cu cel care o face.
  verb-form-after: După $1, verbul ia forma numită $2.
  verb-form-before: Înainte de $1, verbul ia forma numită $2.
  plain-verb-with: Verbul folosit cu $1 rămâne la forma de bază, fără niciun adaos.
  one-verb-changes: Un singur verb din grup arată persoana și timpul. Celălalt are formă fixă.
  verb-linker: $1 leagă un verb de cuvântul de care depinde.
  auxiliary-forms-tense: Auxiliarul $1 alcătuiește împreună cu verbul principal forma numită $2.
  auxiliary-choice: "Fiecare verb are auxiliarul său pentru trecut: $1 cere $2."
  helper-carries-tense: Întrebările și negațiile cer auxiliarul $1, care arată timpul în locul verbului principal.
  negative-verb: "$1 este un verb negativ: are rol de verb și neagă în același timp."
  negative-in-verb: Negația este cuprinsă în verb, așa că nu e nevoie de un cuvânt separat.
  negative-concord: $1 nu ajunge pentru a nega. Și verbul trebuie să fie la forma negativă.
  single-negative: $1 face deja propoziția negativă, așa că nu se mai adaugă o a doua negație.
  split-verb: $1 este un singur verb din două părți, care pot sta despărțite în propoziție.
  light-verb: $1 formează un singur verb împreună cu alt cuvânt. Sensul este dat de acel cuvânt.
  compound-verb-nuance: După alt verb, $1 își pierde sensul propriu și arată încheierea, direcția sau beneficiarul acțiunii.
  perfective-for-whole: Această formă verbală prezintă acțiunea ca pe un tot încheiat.
  imperfective-for-ongoing: Această formă verbală prezintă acțiunea în desfășurare sau repetată, fără a-i arăta sfârșitul.
  perfect-for-result: Această formă arată ceva ce s-a întâmplat și contează și acum.
  present-for-habit: Această formă verbală arată ce se întâmplă cu regularitate sau ce este adevărat în general.
  present-for-future: Prezentul ține loc de viitor când timpul reiese din restul enunțului.
  present-for-continuing: Ceea ce a început mai demult și încă ține se exprimă prin prezent.
  perfect-for-continuing: Ceea ce a început mai demult și încă ține se exprimă prin perfect, nu prin prezent.
  tense-matches-time: Timpul verbului trebuie să se potrivească cu momentul indicat de restul enunțului.
  new-situation: "$1 arată că situația s-a schimbat: acum lucrurile stau altfel decât înainte."
  lasting-state: $1 arată o stare care continuă după acțiunea care a produs-o.
  subjunctive-for-unreal: Verbul ia o formă aparte pentru ceea ce este dorit, nesigur sau închipuit, nu afirmat ca fapt.
  hearsay-form: Această formă verbală arată că vorbitorul a auzit sau a dedus faptul, nu l-a văzut.
  linking-verb-form: Forma $1 leagă această acțiune de verbul următor, care arată timpul pentru amândouă.
  motion-verb-kind: Verbele de mișcare diferă după cum te deplasezi ori după cum faci drumul o dată sau de mai multe ori. Aici se cere $1.
  actor-voice: Această formă verbală îl pune în centrul propoziției pe cel care face acțiunea.
  object-voice: Această formă verbală pune în centrul propoziției persoana sau lucrul care suferă acțiunea.
  transitive-pair: $1 se folosește când ceva se întâmplă de la sine, iar $2, când cineva îl provoacă.
  be-for-identity: $1 arată cine sau ce este o persoană ori un lucru.
  be-for-state: $1 arată cum sau unde este cineva ori ceva, nu ce este.
  animate-or-thing: $1 se folosește pentru ființe, iar $2, pentru lucruri.
  vowel-harmony: Vocala unei terminații sau a unei particule se schimbă după vocalele dinaintea ei.
  form-by-next-sound: Forma $1 se alege după primul sunet al cuvântului următor.
  form-by-previous-sound: Forma $1 se alege după ultimul sunet dinaintea ei.
  stem-changes: $1 se schimbă și în interior, nu doar la sfârșit, așa că învață-i formele una câte una.
  contraction: Când $1 se întâlnește cu $2, se contopesc într-un singur cuvânt.
  polite-you: Cu $1 te adresezi respectuos, ca unui necunoscut sau unei persoane mai în vârstă.
  polite-ending: $1 exprimă politețea față de interlocutor, fără să schimbe sensul.
  honorific-form: $1 exprimă respect față de persoana despre care vorbești. Nu se folosește despre tine.
  humble-form: Cu $1 vorbești modest despre tine și ai tăi, onorându-l astfel pe celălalt.
  kin-term-as-pronoun: Oamenii sunt numiți printr-un cuvânt potrivit cu vârsta și cu relația dintre ei, aici $1.
  subject-in-verb: Forma verbului arată deja persoana, așa că pronumele subiect se adaugă doar pentru accentuare.
  left-unsaid: Ceea ce reiese din situație rămâne nespus.
  no-verb-be: Aici nu e nevoie de „a fi”. Este destul ca cele două părți să stea alături.
  time-from-context: Verbul nu se schimbă după timp. Momentul reiese din indicațiile de timp sau din situație.
  impersonal-no-subject: Propoziția descrie o situație în care nu acționează nimeni, așa că nu are subiect.
  no-linker-needed: Propozițiile stau pur și simplu alături. Legătura reiese din ordinea și din sensul lor.
  verb-singular-before-subject: Verbul aflat înaintea subiectului rămâne la singular, indiferent de număr. Se acordă doar în gen.
  number-opposite-gender: Numeralele de la trei la zece primesc terminația de feminin lângă un substantiv masculin și o pierd lângă unul feminin.
  subjunctive-for-future: După $1, un fapt care abia urmează se exprimă prin conjunctiv, nu prin prezent sau viitor.
  form-of-word: "$1 are o formă aparte pentru această întrebuințare: $2."
  person-ending-on: Aici terminația care arată persoana se adaugă la $1.
  subject-as-owner: Într-o astfel de propoziție, subiectul este marcat ca un posesor, iar verbul primește terminația posesivă potrivită.
  neutral-degree-word: Adjectivul singur sugerează o comparație. Cu $1 devine o simplă afirmație, fără să însemne neapărat „foarte”.
  sums-up-before-verb: $1 cuprinde toate persoanele, lucrurile sau cazurile numite înainte și stă în fața verbului.
  result-reachable: Între acțiune și rezultatul ei, $1 arată dacă rezultatul poate fi atins.
  word-needed: Această construcție este incompletă fără $1.
  word-not-needed: Celelalte cuvinte sunt de ajuns, așa că $1 este de prisos.
  fixed-pair: "$1 și $2 formează o pereche: unul îl cere pe celălalt."
  fixed-expression: $1 este o expresie fixă. Învaț-o întreagă, fără să schimbi cuvintele sau ordinea lor.
  verb-takes-preposition: $1 se leagă de complement prin $2. Învață-le împreună.
  verb-takes-direct-object: $1 primește complementul direct, fără cuvânt de legătură.
  word-for-this-sense: Acest sens cere $1. Cuvântul apropiat $2 se folosește în alte situații.
  form-needed: Această construcție cere forma numită $1.
  form-matches-speaker: Acest cuvânt depinde de cine vorbește, de exemplu un bărbat sau o femeie.
  form-matches-listener: "Forma depinde de cei cărora te adresezi: de genul lor, de câți sunt și de cât de bine îi cunoști."
  negation-with: O astfel de propoziție se neagă cu $1.
  negation-around-verb: "Negația are două părți: $1 stă înaintea verbului, iar $2, după el."
  question-with: $1 transformă o afirmație într-o întrebare la care se răspunde cu da sau nu.
  question-by-intonation: Întrebarea poate păstra ordinea unei afirmații. O deosebește doar intonația sau semnul întrebării.
  question-by-alternatives: Întrebi punând alături forma afirmativă și pe cea negativă, ca în $1.
  have-with: "$1 arată că cineva are ceva: posesorul este subiect, iar lucrul este complement."
  have-as-existence: Ca să exprimi posesia, spui cu $1 că lucrul există la posesor sau pentru el.
  existence-with: $1 arată că ceva există sau se află undeva.
  absence-with: $1 arată că ceva lipsește sau că cineva nu are acel lucru.
  like-with: Cu $1, persoana căreia îi place ceva este subiect, iar ceea ce îi place este complement.
  liked-thing-is-subject: Cu $1, subiectul este lucrul plăcut sau dorit, nu persoana care simte aceasta.
  want-with: $1 arată ce vrea cineva să aibă sau să facă.
  command-form: Ca să-i spui cuiva ce să facă, folosești imperativul. Interlocutorul nu trebuie numit.
  negative-command-with: Ca să-i spui cuiva să nu facă ceva, folosești $1.
  suggestion-with: Cu $1 propui să faceți ceva împreună.
  ability-with: $1 arată că cineva poate sau știe să facă ceva.
  skill-or-possibility: $1 se folosește pentru o deprindere învățată, iar $2, pentru ce permit împrejurările.
  past-with: $1 arată că acțiunea a avut deja loc.
  past-negation-with: Ca să spui că ceva nu s-a întâmplat, folosești $1.
  future-with: $1 arată că acțiunea abia urmează.
  plan-with: $1 prezintă acțiunea ca pe o intenție.
  progressive-with: $1 arată că acțiunea este în desfășurare în momentul despre care se vorbește.
  simple-form-for-progress: Forma obișnuită a verbului exprimă și o acțiune în desfășurare. O indicație de timp poate preciza acest lucru.
  adverb-with: $1 transformă o însușire într-un fel de a face ceva.
  comparative-with: $1 arată că unul are o însușire în mai mare măsură decât altul.
  than-with: $1 marchează termenul cu care se compară ceva.
  superlative-with: $1 arată cine are o însușire în cel mai înalt grad.
  equality-with: $1 arată că două persoane sau lucruri au o însușire în aceeași măsură.
  necessity-with: $1 arată că ceva trebuie făcut.
  advice-with: $1 prezintă acțiunea ca pe o idee bună, nu ca pe o obligație.
  reason-with: $1 marchează cauza. Cealaltă parte spune ce se explică prin ea.
  contrast-with: $1 leagă două idei când a doua contrazice ce lasă să se înțeleagă prima.
  consequence-with: $1 face trecerea de la un fapt la urmarea lui.
  request-with: $1 transformă o poruncă într-o rugăminte politicoasă.
  experience-with: $1 arată dacă ceva s-a întâmplat vreodată în viața cuiva.
  already-with: $1 arată că ceva s-a întâmplat până acum, poate mai devreme decât era de așteptat.
  still-with: $1 arată că o situație continuă neschimbată.
  not-yet-with: $1 se folosește când ceva nu s-a întâmplat până acum, dar este așteptat.
  that-clause-with: $1 face dintr-o propoziție întreagă ceea ce spune, crede sau știe cineva.
  when-with: $1 face dintr-un fapt momentul în care are loc altul.
  relative-with: $1 leagă o propoziție atributivă de un substantiv și ajută să se înțeleagă despre care este vorba.
  relative-word-form: Pronumele relativ se acordă cu substantivul descris, dar își ia cazul după rolul din propria propoziție.
  relative-by-verb-form: Prin forma verbală $1, o propoziție întreagă descrie un substantiv, fără pronume relativ.
  relative-correlative: $1 deschide o propoziție relativă, iar $2 trimite la ea din principală.
  condition-with: $1 marchează o condiție care se poate împlini. Cealaltă propoziție arată urmarea.
  unless-with: $1 marchează singurul caz în care afirmația principală nu ar fi valabilă.
  as-long-as-with: $1 arată că un lucru este valabil atâta timp cât este și altul.
  background-and-event: $1 arată ce era în desfășurare, iar $2, ce s-a întâmplat între timp.
  before-with: "$1 marchează acțiunea ulterioară: faptul principal are loc înaintea ei."
  after-with: $1 marchează acțiunea care se încheie prima. Faptul principal are loc după ea.
  purpose-with: "$1 arată scopul acțiunii: ce speră cineva să obțină."
  purpose-for-other-with: "$1 marchează un scop cu subiect propriu: cineva acționează ca să se poată întâmpla altceva."
  reported-tense-shifts: Când relatezi ce s-a spus mai înainte, verbul face un pas înapoi, spre trecut.
  reported-tense-stays: Vorbele relatate păstrează timpul folosit de cel care le-a spus.
  indirect-question-with: $1 marchează o întrebare inclusă în alt enunț.
  indirect-question-order: O întrebare inclusă în alt enunț are ordinea unei subordonate obișnuite, nu a unei întrebări directe.
  ask-someone-with: $1 marchează acțiunea pe care altcineva este rugat sau pus să o facă.
  duration-with: $1 arată cât durează ceva.
  since-with: $1 măsoară timpul de când a început ceva până acum.
  past-habit-with: $1 arată ce se întâmpla cu regularitate în trecut și poate nu se mai întâmplă.
  start-stop-with: $1 se alătură unei acțiuni și arată că ea începe, continuă sau încetează.
  become-with: $1 arată trecerea într-o stare nouă.
  passive-with: Cu $1, propoziția arată ce i se face unei persoane sau unui lucru. Autorul poate rămâne nenumit.
  agent-with: $1 arată cine face acțiunea când propoziția este despre cel care o suferă.
  people-in-general-with: $1 arată ce fac oamenii în general, fără a numi pe cineva.
  possibility-with: $1 prezintă ceva ca posibil, nu ca sigur.
  deduction-with: $1 marchează o concluzie pe care vorbitorul o trage din indicii.
  seeming-with: $1 redă o impresie, fără a o da drept fapt.
  too-much-with: $1 arată că ceva depășește măsura potrivită.
  enough-with: $1 arată că ceva atinge măsura necesară.
  although-with: $1 admite un fapt în ciuda căruia afirmația principală rămâne valabilă.
  unreal-condition-with: $1 marchează o condiție doar închipuită, diferită de realitate.
  unreal-result-with: $1 arată ce s-ar întâmpla dacă lucrurile ar sta altfel.
  past-form-for-unreal: Aici forma de trecut arată depărtarea de realitate, nu timpul trecut.
  wish-with: $1 exprimă dorința ca lucrurile să fie altfel decât sunt.
  unreal-past-with: $1 închipuie un trecut care nu a avut loc și nu mai poate fi schimbat.
  should-have-with: $1 arată ce ar fi fost bine și dă de înțeles că s-a întâmplat altfel.
  have-done-with: $1 arată că subiectul comandă o lucrare, iar altcineva o face.
  causative-with: $1 arată că o persoană sau un lucru face pe altcineva să acționeze.
  permission-with: $1 arată că cineva are voie să facă ceva.
  degree-result-with: $1 leagă un grad înalt de urmarea pe care o are.
  the-more-with: $1 marchează o schimbare, iar $2, alta care ține pasul cu ea.
  in-step-with: $1 arată că un lucru se schimbă odată cu altul.
  earlier-past-with: $1 arată că faptul avusese deja loc înaintea altui moment din trecut.
  as-soon-as-with: $1 arată că un fapt urmează imediat după altul.
  until-with: $1 marchează momentul până la care ține ceva.
  empty-negative: Cu $1, verbul primește o negație care ține de construcție și nu neagă nimic.
  not-only-with: $1 arată că primul lucru nu este totul, iar $2 mai adaugă unul.
  either-or-with: $1 prezintă variante dintre care una urmează să fie valabilă.
  neither-nor-with: Cu $1, posibilitățile numite sunt excluse pe rând.
  whose-with: $1 descrie o persoană sau un lucru prin ceva ce îi aparține.
  where-clause-with: $1 descrie un loc prin ceea ce se întâmplă acolo.
  extra-information: Această parte adaugă un fapt în treacăt. Se înțelege și fără ea despre cine sau despre ce este vorba.
  instead-with: $1 marchează lucrul la care se renunță în favoarea altuia.
  without-doing-with: $1 marchează o acțiune care nu are loc în timpul celei principale.
  preference-with: $1 cântărește două variante și arată care este preferată.
  hearsay-with: $1 transmite ce se spune sau se crede, fără a garanta că este adevărat.
  demand-takes-form: Ceea ce se recomandă sau se cere nu este încă un fapt, așa că verbul ia forma numită $1.
  whereas-with: $1 pune două fapte alături ca să arate prin ce diferă.
  despite-with: $1 marchează o piedică ce nu schimbă rezultatul.
  even-if-with: $1 închipuie un caz și arată că rezultatul ar rămâne același.
  single-out-with: "$1 evidențiază o parte a enunțului: aceasta, și nu alta."
  lead-up-with: Partea cu $1 creează o așteptare, iar restul frazei aduce esențialul.
  no-matter-with: "$1 lasă gradul sau alegerea deschisă: rezultatul este același în toate cazurile."
  whether-or-not-with: $1 cuprinde ambele posibilități și arată că niciuna nu schimbă rezultatul.
  mixed-condition: Condiția închipuie un alt trecut, iar urmarea arată cum ar sta lucrurile acum.
  past-deduction-with: Cu $1 deduci, din ce se știe acum, ce s-a întâmplat probabil mai înainte.
  accompanying-with: $1 marchează o acțiune sau o stare care o însoțește pe cea principală.
  shared-subject: Această construcție scurtă nu are subiect propriu. Subiectul ei este cel al verbului principal.
  action-as-noun-with: $1 tratează acțiunea ca pe un substantiv, care poate fi subiect sau complement.
  formal-link-with: $1 este un mod formal de a arăta temeiul unei afirmații sau chestiunea la care se referă.
  tendency-with: $1 arată că ceva se întâmplă des, fără a susține că se întâmplă mereu.
  partial-denial-with: $1 neagă doar o parte sau o interpretare a unei afirmații. Restul poate fi adevărat.
  provided-with: "$1 pune o condiție: înțelegerea este valabilă doar dacă ea se îndeplinește."
  in-case-with: $1 marchează ceva ce s-ar putea întâmpla și pentru care merită să te pregătești.
  otherwise-with: $1 arată ce se va întâmpla dacă nu se face ceea ce tocmai s-a spus.
  only-after-with: $1 subliniază că ceva se întâmplă în acel moment, nu mai devreme.
  as-if-with: $1 compară situația cu una doar închipuită.
  just-as-with: "$1 face o paralelă: ce este valabil într-un caz este valabil și în celălalt."
  let-alone-with: "$1 leagă două cazuri: dacă până și unul este îndoielnic, de celălalt nici nu poate fi vorba."
  far-from-with: $1 respinge o descriere și sugerează că opusul este mai aproape de adevăr.
  not-so-much-with: $1 cântărește două descrieri și renunță la una în favoarea celei mai exacte.
  double-negative: Aici două negații se anulează și dau o afirmație prudentă sau apăsată.
  understatement-with: $1 spune lucrurile sec și îl lasă pe interlocutor să înțeleagă ceva mult mai puternic.
  rhetorical-question: Această întrebare nu așteaptă răspuns. Ea susține o idee, dând de înțeles că răspunsul este evident.
  parallel-halves: Cele două jumătăți sunt construite la fel, așa că ies în evidență cuvintele care diferă.
  formal-duty-with: În textele oficiale, $1 stabilește ce este obligat cineva să facă.
  formal-right-with: În textele oficiale, $1 arată ce are cineva dreptul să facă.
  remote-condition-with: $1 prezintă în stil formal un caz puțin probabil, dar posibil.
  extent-with: $1 arată în ce măsură este adevărat ceva, nu dacă este.
  deny-inference-with: $1 nu contestă faptul, dar respinge concluzia care s-ar putea trage din el.
  soften-with: $1 face afirmația mai puțin directă, lăsând loc părerii celuilalt.
  tactful-refusal-with: $1 pune refuzul pe seama împrejurărilor sau îl însoțește de regret, ca să nu pară rea-voință.
  literary-form: $1 ține de limbajul formal sau literar. În vorbirea curentă se folosește o formă mai simplă.
  foreshadow-with: $1 privește dintr-un moment trecut spre ceea ce avea să urmeze.
  nested-clauses: O propoziție se află în interiorul alteia. Fiecare își păstrează ordinea și funcționează ca o singură parte a celei mai mari.
  were-it-not-with: $1 închipuie lipsa unui lucru, ca să arate că el a fost hotărâtor.
  on-the-verge-with: $1 ne plasează în clipa dinaintea unei întâmplări.
  nearly-with: $1 arată că ceva a fost aproape să se întâmple, dar nu s-a întâmplat.
  repeat-left-out: Cuvintele care doar s-ar repeta sunt omise. Ele se subînțeleg din cealaltă jumătate.
  stand-in-word: $1 ține locul unor cuvinte deja spuse, ca să nu fie repetate.
  former-latter-with: $1 trimite la primul dintre două lucruri menționate, iar $2, la al doilea.
  respectively-with: "$1 pune în corespondență două înșiruiri: primul cu primul, al doilea cu al doilea."
  concede-return-with: $1 admite un lucru, iar $2 revine la ce vrea de fapt să spună vorbitorul.
  all-the-more-with: $1 arată că un anumit motiv face ceva și mai puternic decât ar fi altfel.
  manner-after-subject: Când verbul este omis, cuvintele care arată modul vin direct după subiect.
  verb-after-clitics: Cuvintele scurte, neaccentuate, își ocupă întâi locul fix, iar verbul vine după ele.
  verb-partner-position: Prefixul sau cuvântul care formează un tot cu verbul stă de obicei chiar în fața lui. Negația, un cuvânt accentuat sau imperativul îl trimite după verb.
  verb-marks-definite-object: "Verbul are două serii de terminații: una pentru un complement direct hotărât și alta pentru celelalte cazuri, inclusiv când complementul lipsește."
