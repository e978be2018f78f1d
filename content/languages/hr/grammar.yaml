labels:
  DEFINITE: određeno
  INDEFINITE: neodređeno
  SINGULAR: jednina
  PLURAL: množina
  DUAL: dvojina
  MASCULINE: muški rod
  FEMININE: ženski rod
  NEUTER: srednji rod
  COMMON_GENDER: zajednički rod
  ANIMATE: živo
  INANIMATE: neživo
  NOUN_CLASS: imenski razred
  CLASSIFIER: riječ za brojenje
  FIRST_PERSON: prvo lice
  SECOND_PERSON: drugo lice
  THIRD_PERSON: treće lice
  INCLUSIVE: sa sugovornikom
  EXCLUSIVE: bez sugovornika
  SUBJECT: subjekt
  OBJECT: objekt
  TOPIC: tema
  FOCUS: fokus
  EMPHASIS: isticanje
  CONTRAST: suprotnost
  NOMINATIVE: nominativ
  ACCUSATIVE: akuzativ
  GENITIVE: genitiv
  DATIVE: dativ
  INSTRUMENTAL: instrumental
  LOCATIVE: lokativ
  PREPOSITIONAL: prijedložni padež
  ABLATIVE: ablativ
  VOCATIVE: vokativ
  PARTITIVE: partitiv
  ERGATIVE: padež vršitelja
  OBLIQUE: kosi padež
  COMITATIVE: zajedno s
  ABESSIVE: bez
  INESSIVE: u čemu
  ELATIVE: iz čega
  ILLATIVE: u što
  ADESSIVE: na, kod
  ALLATIVE: k, prema
  SUPERESSIVE: na čemu
  SUBLATIVE: na što
  DELATIVE: s čega, o
  ESSIVE: kao
  TRANSLATIVE: pretvaranje u
  TERMINATIVE: sve do
  POSSESSIVE: posvojni oblik
  CONSTRUCT: vezani oblik imenice
  EZAFE: spojni samoglasnik
  PRESENT: prezent
  PAST: prošlo vrijeme
  FUTURE: futur
  PERFECT: perfekt
  PAST_PERFECT: pluskvamperfekt
  IMPERFECT: imperfekt
  AORIST: aorist
  PROGRESSIVE: radnja u tijeku
  HABITUAL: uobičajena radnja
  PERFECTIVE: svršeni vid
  IMPERFECTIVE: nesvršeni vid
  EXPERIENTIAL: prošlo iskustvo
  RESULTATIVE: ishod
  DURATIVE: trajno stanje
  CHANGE_OF_STATE: novo stanje
  DIRECTIONAL: smjer
  INDICATIVE: indikativ
  SUBJUNCTIVE: konjunktiv
  CONDITIONAL: kondicional
  IMPERATIVE: imperativ
  JUSSIVE: jusiv
  OPTATIVE: želja
  VOLITIONAL: namjera
  NECESSITATIVE: nužnost
  POTENTIAL: mogućnost
  EVIDENTIAL: prepričano ili zaključeno
  PRESUMPTIVE: pretpostavka
  INFINITIVE: infinitiv
  SUPINE: supin
  STEM: osnova
  PARTICIPLE: particip
  GERUND: gerund
  CONVERB: glagolski prilog
  VERBAL_NOUN: glagolska imenica
  ATTRIBUTIVE: atributni oblik
  ADVERBIAL: priložni oblik
  PASSIVE: pasiv
  CAUSATIVE: navesti ili pustiti
  REFLEXIVE: povratni oblik
  RECIPROCAL: uzajamno
  APPLICATIVE: radnja za koga
  ACTOR_VOICE: vršitelj u fokusu
  OBJECT_VOICE: objekt u fokusu
  LOCATIVE_VOICE: cilj u fokusu
  COMPARATIVE: komparativ
  SUPERLATIVE: superlativ
  FAMILIAR: prisno
  POLITE: uljudno
  HONORIFIC: s poštovanjem
  HUMBLE: skromno
  SOFTENER: ublažavanje
  QUESTION: pitanje
  RELATIVE: koji
  LINKER: vezna riječ
  QUOTATIVE: oznaka navoda
  NOMINALIZER: tvori imenicu
  NEGATIVE: niječni oblik
  AUXILIARY: pomoćni glagol
  COPULA: biti
  PLACEHOLDER: formalna riječ
  IMPERSONAL: bezlično
  PARTICLE: čestica
  PART: drugi dio

notes:
  subject-first: Subjekt obično otvara rečenicu pa sugovornik odmah zna o kome je ili o čemu riječ.
  subject-before-verb: "Subjekt stoji ispred glagola: najprije tko ili što, a zatim što radi."
  subject-after-verb-second: Kad rečenica počinje nečim drugim, glagol ostaje na drugome mjestu, a subjekt se seli iza njega.
  subject-after-verb: Najprije dolazi glagol, a za njim subjekt, koji kaže o kome je ili o čemu riječ.
  subject-after-verb-in-question: U pitanju se subjekt seli iza glagola, odnosno iza pomoćnoga glagola ako ga ima.
  subject-before-complement: Najprije imenujte osobu ili stvar, a zatim recite što je ili kakva je.
  subject-after-complement: Najprije dolazi opis, a za njim osoba ili stvar na koju se odnosi.
  new-subject-last: Subjekt koji je sugovorniku nov ostavlja se za kraj.
  existing-thing-after-verb: Da biste rekli da nečega ima, najavite to glagolom, a zatim imenujte tu stvar.
  placeholder-subject: Riječ $1 popunjava mjesto subjekta uz glagol, ali sama ništa ne imenuje.
  verb-after-subject: "Glagol dolazi iza subjekta: recite tko ili što, a zatim što radi ili što je."
  verb-second: U glavnoj je rečenici glagol na drugome mjestu, što god bilo na prvome.
  verb-last: Glagol zatvara rečenicu. Tko, što, gdje i kada dolaze prije njega.
  verb-last-after: Iza $1 glagol dolazi tek na kraju svoje rečenice.
  verb-last-in-subclause: U zavisnoj rečenici glagol ide na kraj.
  verb-first: "Glagol obično otvara rečenicu: najprije što se događa, a zatim tko u tome sudjeluje."
  verb-first-no-subject: Subjekt ovdje nije izrečen pa rečenica može početi odmah glagolom.
  verb-first-after-clause: Uvodna rečenica zauzima prvo mjesto pa glavni glagol dolazi odmah iza nje.
  verb-first-in-question: Glagol na početku najavljuje pitanje na koje se odgovara s da ili ne.
  verb-first-in-command: Uputa počinje glagolom pa sugovornik odmah čuje što treba učiniti.
  verb-after-question-word: Najprije dolazi upitni izraz, a odmah za njim glagol.
  verb-after-opener: Početni izraz daje polazište, a glagol iza njega kaže što se događa.
  verb-after-linker: Rečenicu otvara veznik, a glagol slijedi kao u običnoj izjavi.
  verb-before-object: Najprije dolazi glagol, a zatim riječi koje mu dopunjuju značenje.
  verb-after-object: Najprije dolaze riječi koje dopunjuju značenje glagola, a za njima glagol.
  verb-before-clause: Glagol dolazi prvi i uvodi rečenicu koja dovršava misao.
  verb-before-new-subject: Kad rečenica uvodi nekoga novog ili nešto novo, glagol dolazi prvi i to najavljuje.
  verb-before-subject-after: Kad rečenica počinje izrazom $1, glagol se seli ispred subjekta.
  verb-first-in-condition: Glagol na početku pokazuje da je ova rečenica uvjet pa veznik nije potreban.
  verb-after-experiencer: Najprije dolazi osoba koja nešto osjeća, treba ili ima, a zatim glagol.
  second-verb-last: Pri početku stoji samo prvi dio glagola. Ostatak ide na kraj rečenice.
  second-verb-follows: Prvi glagol vodi, a dio koji mu dopunjuje značenje dolazi iza njega.
  helper-before-verb: Pomoćni glagol stoji ispred glagola koji imenuje radnju.
  helper-after-verb: Najprije se imenuje radnja. Slijedi pomoćni glagol, koji dodaje vrijeme, mogućnost, potrebu ili stav.
  main-verb-before-helper: Glagol koji imenuje radnju stoji ispred pomoćnoga glagola.
  verbs-together: Dijelovi glagola stoje jedan uz drugi i čine cjelinu.
  verbs-in-time-order: "Glagoli u nizu prate slijed događaja: što se prvo dogodi, prvo se i kaže."
  result-after-verb: Najprije dolazi radnja, a zatim riječ za njezin ishod ili smjer.
  object-after-verb: "Objekt dolazi iza glagola: najprije radnja, a zatim koga ili što zahvaća."
  object-before-verb: "Objekt stoji ispred glagola: najprije koga ili što radnja zahvaća, a zatim sama radnja."
  object-between-verbs: Dva dijela glagola čine okvir, a objekt stoji unutar njega.
  object-after-subject: Vršitelj radnje obično se imenuje prije osobe ili stvari koju radnja zahvaća.
  object-after-receiver: Najprije recite tko prima, a zatim što prima.
  object-before-receiver: Najprije imenujte ono što se daje, a zatim komu ili čemu ide.
  object-before-verb-with: Riječ $1 dovodi objekt ispred glagola, koji zatim kaže što se s njim čini.
  receiver-before-object: Primatelj se imenuje prije onoga što mu se daje, pokazuje ili govori.
  receiver-after-object: Najprije imenujte stvar, a zatim osobu kojoj ide.
  receiver-after-verb: Osoba kojoj je radnja upućena dolazi iza glagola.
  receiver-before-verb: Osoba kojoj je radnja upućena imenuje se ispred glagola.
  pronoun-before-verb: Kratka, nenaglašena zamjenica ide ispred glagola, čak i ondje gdje bi imenica došla iza njega.
  pronoun-attached-after-verb: Uz ovaj glagolski oblik kratka zamjenica dolazi iza glagola i naslanja se na njega.
  pronoun-early: Kratka zamjenica označuje nešto već poznato pa dolazi rano, prije novih pojedinosti.
  clitic-second: Kratke, nenaglašene riječi ne mogu otvarati rečenicu. Dolaze odmah iza njezine prve riječi ili skupine riječi.
  clitic-cluster: Kratke, nenaglašene riječi naslanjaju se na prethodnu riječ i nižu se stalnim redom.
  complement-after-verb: Ono što netko ili nešto jest ili postaje dolazi iza glagola.
  complement-before-verb: Ono što netko ili nešto jest ili postaje izriče se prije glagola.
  complement-after-subject: Opis dolazi iza osobe ili stvari na koju se odnosi.
  complement-first: Opis otvara rečenicu jer je to ono glavno što govornik želi reći.
  complement-after-object: Najprije imenujte objekt, a zatim što je, što postaje ili kako se naziva.
  topic-first: Rečenica najprije imenuje ono o čemu govori, a zatim o tome nešto kaže.
  topic-before-comment: Tema stoji ispred onoga što se o njoj kaže, čak i kad joj prethode uvodne riječi.
  subject-after-topic: Tema postavlja okvir, a subjekt zatim kaže tko je ili što u njemu važno.
  focus-before-verb: Neposredno ispred glagola stoji nova ili najvažnija obavijest.
  verb-after-focus: Glagol dolazi odmah iza riječi koje nose glavni naglasak.
  focus-last: Ono što je već poznato dolazi rano, a novo ili važno ostavlja se za kraj.
  emphasis-first: Izraz premješten na početak dobiva na težini ili se suprotstavlja nečemu drugom.
  experiencer-first: Osoba koja nešto osjeća, treba ili ima dolazi prva, iako nije gramatički subjekt.
  experiencer-before-verb: Osoba o kojoj je riječ imenuje se prije riječi za ono što osjeća, treba ili ima.
  experiencer-after-verb: Najprije dolazi osjećaj, potreba ili stanje, a zatim osoba koje se to tiče.
  thing-after-experiencer: Najprije se imenuje osoba, a zatim ono što ima, voli ili treba.
  doer-after-verb: Vršitelj radnje dolazi iza glagola, čak i kad rečenica govori o nečemu drugom.
  doer-before-verb: Vršitelj radnje stoji ispred glagola, čak i kad mu nije gramatički subjekt.
  time-first: Oznaka vremena može otvoriti rečenicu i dati okvir svemu što slijedi.
  time-before-verb: Najprije odredite vrijeme, a zatim recite što se događa ili kako stvari stoje.
  time-after-verb: Vrijeme dolazi iza glagola, osim kad se pomakne naprijed kao uvod.
  time-after-subject: Vrijeme dolazi rano, odmah iza osobe ili stvari o kojoj rečenica govori.
  time-before-place: Kad se navodi oboje, vrijeme obično dolazi prije mjesta.
  frequency-before-verb: Kratke riječi koje kažu koliko se često što događa ili je li se već dogodilo stoje ispred glavnoga glagola.
  frequency-after-verb: Kratke riječi koje kažu koliko se često što događa ili je li se već dogodilo stoje iza glagola koji izriče vrijeme.
  duration-after-verb: Koliko se dugo ili koliko puta nešto događa kaže se iza glagola.
  place-first: Mjesto može otvoriti rečenicu i dati okvir onomu što se ondje nalazi ili događa.
  place-after-verb: Najprije dolazi glagol, a zatim mjesto, koje kaže gdje, kamo ili odakle.
  place-before-verb: Gdje, kamo ili odakle kaže se prije glagola.
  place-before-time: "Mjesto obično dolazi prije vremena: najprije gdje, a zatim kada."
  place-after-subject: Najprije imenujte osobu ili stvar, a zatim recite gdje je.
  destination-after-verb: Mjesto na koje netko ili nešto dospije dolazi iza glagola, kao ishod radnje.
  manner-after-verb: Najprije imenujte radnju, a zatim dodajte kako, zašto, koliko ili s kim.
  manner-before-verb: Kako, zašto, koliko ili s kim kaže se prije glagola.
  manner-after-object: Glagol i njegov objekt ostaju zajedno, a okolnosti dolaze iza njih.
  manner-after-subject: Kad je glagol izostavljen, riječi koje kažu kako dolaze odmah iza subjekta.
  manner-first: Uzrok ili okolnost može otvoriti rečenicu, kao pozadina onoga što slijedi.
  detail-before-description: Riječi koje odmjeravaju ili pobliže određuju opis stoje ispred njega.
  detail-after-description: Najprije dolazi opis, a zatim riječi koje ga odmjeravaju ili pobliže određuju.
  detail-between-verbs: Pojedinosti o radnji stoje unutar okvira koji čine dva dijela glagola.
  coverb-before-verb: Izraz s riječju $1 služi kao uvod pa stoji ispred glavne radnje ili opisa.
  standard-before-adjective: Najprije imenujte ono s čim uspoređujete, a zatim osobinu koja se uspoređuje.
  standard-after-adjective: Najprije imenujte osobinu, a zatim ono s čim uspoređujete.
  comparison-first: Kad se dvije stvari mijenjaju zajedno, svaka polovica počinje riječima koje znače više ili manje.
  long-phrase-last: Dug izraz ili naknadna misao može pričekati kraj, tako da jezgra rečenice ostane na okupu.
  question-word-first: Upitna riječ otvara rečenicu pa sugovornik odmah zna što se pita.
  question-word-in-place: Upitna se riječ ne seli na početak. Stoji ondje gdje bi stajao odgovor.
  question-word-before-verb: Upitna riječ stoji neposredno ispred glagola, gdje je glavni naglasak.
  question-particle-first: Riječ $1 otvara rečenicu i pretvara je u pitanje.
  question-particle-last: Riječ $1 na kraju označuje pitanje. Red ostalih riječi ne mijenja se.
  question-particle-after-focus: Čestica $1 tvori pitanje i dolazi odmah iza riječi na koju se pitanje odnosi.
  negation-before-verb: Niječna riječ stoji ispred glagola koji niječe.
  negation-after-verb: Niječna riječ dolazi iza glagola koji izriče vrijeme.
  negation-before-verb-in-subclause: U zavisnoj rečenici niječna riječ ide ispred glagola.
  negation-before-denied: Niječna riječ stoji neposredno ispred dijela koji niječe.
  negation-after-denied: Najprije imenujte stvar ili osobinu, a zatim dodajte niječnu riječ.
  negation-first: Niječna riječ otvara rečenicu i niječe ono što slijedi.
  negation-last: Niječna riječ dolazi na kraju i niječe ono što je rečeno prije nje.
  verb-after-negation: Najprije dolazi niječna riječ, a za njom glagol koji niječe.
  adverb-before-verb: Kratka riječ koja ograničava ili nijansira izjavu stoji ispred radnje ili opisa.
  adverb-after-verb: Kratka riječ koja ograničava ili nijansira izjavu dolazi iza glagola koji izriče vrijeme.
  comment-first: Riječ koja izriče govornikov stav o cijeloj izjavi može stajati ispred nje.
  particle-first: Izraz $1 otvara rečenicu i najavljuje kakva poruka slijedi.
  particle-second: Riječ $1 ne može otvarati rečenicu. Dolazi iza prve riječi ili skupine riječi.
  particle-last: Riječ $1 dolazi na kraju i daje ton svemu što je rečeno prije nje.
  particle-before-focus: Riječ $1 stoji neposredno ispred onoga što ističe. Premjestite li je, mijenja se značenje.
  particle-after-focus: Riječ $1 stoji neposredno iza onoga što ističe. Premjestite li je, mijenja se značenje.
  marker-before-verb: Riječ $1 stoji ispred glagola i pokazuje kada se radnja događa ili dokle je došla.
  marker-after-verb: Riječ $1 dolazi iza glagola i pokazuje je li radnja završena, traje li ili tek predstoji.
  response-first: Pozdrav, reakcija ili kratak odgovor dolazi na početku, izvan rečenice koja slijedi.
  address-first: Ime na početku privlači sugovornikovu pozornost. Ono stoji izvan same rečenice.
  address-last: Sugovornikovo se ime može dodati na kraju, kad je poruka već izrečena.
  courtesy-before-verb: Uljudna riječ stoji ispred glagola i odmah ublažava molbu.
  courtesy-last: Uljudna riječ na kraju cijeloj rečenici daje pristojan ton.
  tag-last: Kratko pitanje dodano na kraju poziva sugovornika da se složi.
  aside-after-phrase: Usputna napomena dolazi iza riječi na koje se odnosi. Rečenica bi bila potpuna i bez nje.
  fragment-alone: Za kratak odgovor ili usklik ne treba cijela rečenica. Ostalo je jasno iz situacije.
  linker-first: Veznik otvara svoju rečenicu i pokazuje kako je povezana s ostatkom.
  linker-last: Veznik zatvara svoju rečenicu i cijelu je povezuje s ostatkom.
  linker-between-clauses: Ova riječ povezuje dvije ravnopravne izjave i stoji između njih. Svaka zadržava svoj red riječi.
  linker-opens-sentence: Veznik na početku povezuje ovu izjavu s onim što je prije rečeno.
  linker-after-subject: Ova vezna riječ stoji unutar svoje rečenice, iza osobe ili stvari o kojoj se govori.
  linker-after-verb: Ova vezna riječ ne otvara rečenicu, nego dolazi iza glagola.
  linker-before-verb: Ova vezna riječ stoji ispred radnje ili opisa koji uvodi.
  linker-takes-first-place: Riječ $1 zauzima prvo mjesto u rečenici pa glagol dolazi odmah iza nje.
  correlative-opens-main: Riječ $1 nadovezuje se na prethodnu rečenicu i uvodi ono što iz nje slijedi.
  relative-word-first: Riječ koja upućuje na imenicu otvara odnosnu rečenicu, koju god službu u njoj imala.
  opener-first: Riječ $1 otvara svoju rečenicu, koju god službu u njoj imala, i sa sobom vodi riječi koje joj pripadaju.
  relative-after-noun: Najprije imenujte osobu ili stvar. Slijedi rečenica koja je opisuje.
  relative-before-noun: Najprije dolazi cijela odnosna rečenica, a zatim imenica koju opisuje.
  clause-before-main: Rečenica koja daje pozadinu dolazi prva i vodi do glavne misli.
  clause-after-main: Najprije dolazi glavna misao, a ova je rečenica zatim objašnjava ili dopunjuje.
  content-before-verb: Najprije dolazi ono što se kaže, misli ili želi, a zatim glagol koji to prenosi.
  content-after-verb: Ono što se kaže, misli ili želi dolazi iza glagola koji to uvodi.
  quotative-after-quote: Riječ $1 zatvara prenesene riječi ili misli, poput izgovorenoga navodnika.
  converb-before-main: Ovaj glagol zatvara svoju rečenicu u veznom obliku, koji najavljuje da glavna radnja tek slijedi.
  infinitive-last: Infinitiv zatvara svoju skupinu i dolazi iza svih riječi koje mu pripadaju.
  infinitive-first: Ovomu glagolskom obliku ne treba vlastiti subjekt. On otvara svoju skupinu, a pojedinosti slijede.
  reporting-verb-after-quote: Iza navedenih riječi glagol govorenja stoji ispred govornika.
  subject-after-particle: Odmah iza $1 ne može doći glagol. Najprije dolazi subjekt, kao imenica ili pripojena zamjenica.
  adjective-before-noun: Pridjev stoji ispred svoje imenice.
  adjective-after-noun: Najprije dolazi imenica, a za njom riječ koja je opisuje.
  word-before-noun: Riječ $1 stoji ispred imenice kojoj pripada.
  word-after-noun: Riječ $1 dolazi iza imenice kojoj pripada.
  word-before-word: Kad dolaze zajedno, $1 stoji ispred $2.
  owner-before-thing: Najprije se imenuje vlasnik, a zatim ono što mu pripada.
  owner-after-thing: Najprije se imenuje stvar, a zatim čija je.
  definite-known: Riječ $1 pokazuje da sugovornik zna na koju se osobu ili stvar misli.
  indefinite-new: Riječ $1 uvodi osobu ili stvar za koju sugovornik još ne zna.
  definite-ending: Da se misli na nešto određeno i poznato, pokazuje nastavak, a ne zasebna riječ.
  definite-for-general: Imenica koja označuje cijelu vrstu ili opći pojam dolazi u određenom obliku.
  definite-repeated: Kad je imenica određena, oznaku određenosti dobiva i riječ koja je opisuje.
  no-article: Imenica nema člana kad označuje ulogu, tvar ili vrstu, a ne neku određenu stvar.
  partitive-amount: Oblik $1 označuje neodređenu količinu nečega, a ne cjelinu.
  article-agrees: Član mijenja oblik kako bi se slagao sa svojom imenicom.
  adjective-agrees: Pridjev mijenja oblik kako bi se slagao s osobom ili stvari koju opisuje.
  adjective-ending-after: Nastavak pridjeva ovisi o tome što stoji ispred njega, a ovdje je to $1.
  adjective-is-verb: Pridjev može sam služiti kao glagol pa mu ne treba glagol biti.
  word-agrees-with: Oblik riječi $1 ovisi o riječi $2 i mijenja se zajedno s njom.
  noun-gender: Imenica $1 ima $2 i riječi uz nju moraju se s njom slagati.
  noun-class-agrees: Imenica $1 pripada određenom razredu, a riječi koje se na nju odnose dobivaju oznaku toga razreda.
  things-plural-as-singular: Uz množinu koja označuje stvari, a ne ljude, sročne riječi ostaju u jednini.
  plural-form: Misli se na više od jednoga pa riječ dolazi u množini.
  plural-with: Oblik $1 pokazuje da se misli na više od jednoga.
  word-never-changes: U ovoj uporabi $1 ima samo jedan oblik i ne mijenja se prema drugim riječima.
  doubling: Udvojena riječ može izricati raznolikost ili ponavljanje te pojačati ili ublažiti značenje.
  singular-after-number: Broj ili riječ za količinu već kaže koliko čega ima pa imenica ostaje u jednini.
  number-takes-form: Uz $1 ono što se broji ili mjeri dolazi u obliku koji se zove $2.
  dual-for-two: Za točno dvije osobe ili stvari postoji poseban oblik, različit od množine.
  classifier-needed: Kad nešto brojite ili pokazujete, dodajte riječ za brojenje, primjerice $1.
  classifier-for-noun: "Svaka vrsta stvari ima svoju riječ za brojenje: $1 ide uz $2."
  preposition-takes-case: Iza $1 imenica i riječi uz nju dolaze u obliku koji se zove $2.
  postposition-takes-case: Riječ $1 stoji iza svoje imenice, a ta imenica dolazi u obliku koji se zove $2.
  verb-takes-case: Dopuna uz $1 dolazi u obliku koji se zove $2. Učite ih zajedno.
  subject-case: Subjekt dolazi u obliku koji se zove $1 i po njemu se prepoznaje gdje god stajao.
  object-case: Osoba ili stvar koju radnja zahvaća dolazi u obliku koji se zove $1.
  receiver-case: Osoba kojoj se nešto daje, pokazuje ili govori dolazi u obliku koji se zove $1.
  owner-case: Onaj komu nešto pripada dolazi u obliku koji se zove $1.
  experiencer-case: Osoba koja nešto osjeća, treba ili ima dolazi u obliku koji se zove $1.
  complement-case: Uz ovaj glagol ono što netko jest ili postaje dolazi u obliku koji se zove $1.
  location-case: Da biste rekli gdje se što nalazi ili događa, upotrijebite oblik koji se zove $1.
  destination-case: Da biste rekli kamo vodi kretanje, upotrijebite oblik koji se zove $1.
  source-case: Da biste rekli odakle što polazi ili potječe, upotrijebite oblik koji se zove $1.
  means-case: Sredstvo, prijevoz ili društvo izriče se oblikom koji se zove $1.
  time-case: Ovakva oznaka vremena dolazi u obliku koji se zove $1.
  negation-case: U niječnoj rečenici ono čega nema ili što se niječe dolazi u obliku koji se zove $1.
  address-form: Ime ili titula ima poseban oblik kad osobu dozivate ili joj se obraćate.
  specific-object-marked: Objekt dobiva oznaku kad se misli na neki određeni, a nema je kad je svejedno na koji.
  animate-object: Objekt koji je osoba ili životinja označuje se drukčije od objekta koji je stvar.
  whole-or-partial-object: Oblik objekta pokazuje zahvaća li ga radnja u cijelosti ili je djelomična ili nedovršena.
  ergative-doer: Uz ovakav glagol u završenoj radnji vršitelj dobiva posebnu oznaku.
  topic-marker: Riječ $1 označuje ono o čemu rečenica govori. Ostatak o tome nešto kaže.
  subject-marker: "Riječ $1 označuje subjekt: onoga tko djeluje, postoji ili se opisuje."
  object-marker: "Riječ $1 označuje objekt: osobu ili stvar koju radnja zahvaća."
  receiver-marker: Riječ $1 označuje osobu kojoj nešto ide ili za koju se nešto čini.
  place-marker: Riječ $1 označuje gdje se netko ili nešto nalazi.
  action-place-marker: Riječ $1 označuje gdje se radnja odvija, a ne gdje se nešto samo nalazi.
  destination-marker: Riječ $1 označuje kamo vodi kretanje.
  source-marker: Riječ $1 označuje odakle nešto polazi ili potječe.
  time-marker: Riječ $1 označuje vrijeme u koje se nešto događa.
  means-marker: Riječ $1 označuje sredstvo, prijevoz ili način.
  position-noun: Riječ $1 imenuje položaj i uz imenicu kaže gdje se točno nešto nalazi.
  modifier-linker: Riječ $1 povezuje opis s riječju na koju se odnosi.
  possession-with: Riječ $1 povezuje vlasnika s onim što mu pripada.
  possessive-ending: Nastavak na riječi za ono što se posjeduje pokazuje čije je to.
  possessive-agrees: Posvojna se riječ slaže s onim što se posjeduje.
  own-possessive: Kad je vlasnik subjekt iste rečenice, upotrijebite $1.
  ezafe-link: Spojni samoglasnik na imenici povezuje je s opisom ili vlasnikom koji slijedi.
  construct-state: Dvije imenice čine niz u kojem stvar stoji ispred vlasnika. Član može imati samo posljednja.
  pronoun-in-word: Zamjenica ovdje ne stoji samostalno, nego je ugrađena u drugu riječ.
  pronoun-repeats-noun: Riječ $1 upućuje na osobu ili stvar koja je u rečenici i imenovana. U ovoj konstrukciji dolazi oboje.
  reflexive-verb: U ovom značenju uz glagol dolazi riječ $1, koja upućuje natrag na subjekt.
  inclusive-we: "Obje riječi označuju govornikovu skupinu: $1 uključuje sugovornika, a $2 ga isključuje."
  verb-agrees: Glagol mijenja oblik kako bi se slagao sa subjektom.
  verb-agrees-gender: Ovaj glagolski oblik pokazuje i rod subjekta.
  verb-agrees-with-object: U ovoj se konstrukciji glagol slaže s onim što radnja zahvaća, a ne s vršiteljem.
  verb-form-after: Iza $1 glagol dolazi u obliku koji se zove $2.
  verb-form-before: Ispred $1 glagol dolazi u obliku koji se zove $2.
  plain-verb-with: Glagol uz $1 ostaje u osnovnom obliku, bez ikakvih dodataka.
  one-verb-changes: Samo jedan glagol u skupini pokazuje lice i vrijeme. Drugi ima stalan oblik.
  verb-linker: Riječ $1 povezuje glagol s riječju o kojoj ovisi.
  auxiliary-forms-tense: Pomoćni glagol $1 s glavnim glagolom tvori oblik koji se zove $2.
  auxiliary-choice: "Svaki glagol ima svoj pomoćni glagol za prošlost: uz $1 ide $2."
  helper-carries-tense: U pitanjima i niječnim rečenicama potreban je pomoćni glagol $1, koji izriče vrijeme umjesto glavnoga.
  negative-verb: "$1 je niječni glagol: istodobno služi kao glagol i niječe."
  negative-in-verb: Nijekanje je ugrađeno u glagol pa zasebna riječ nije potrebna.
  negative-concord: Riječ $1 ne niječe sama. I glagol mora biti zanijekan.
  single-negative: Riječ $1 već čini rečenicu niječnom pa se druga niječna riječ ne dodaje.
  split-verb: Glagol $1 ima dva dijela, koji u rečenici mogu stajati odvojeno.
  light-verb: Glagol $1 s drugom riječju čini jedan glagol. Značenje nosi ta druga riječ.
  compound-verb-nuance: Iza drugoga glagola $1 gubi svoje značenje i pokazuje dovršenost, smjer ili komu radnja koristi.
  perfective-for-whole: Ovaj glagolski oblik prikazuje radnju kao jednu dovršenu cjelinu.
  imperfective-for-ongoing: Ovaj glagolski oblik prikazuje radnju koja traje ili se ponavlja, bez obzira na njezin kraj.
  perfect-for-result: Ovaj se oblik osvrće na nešto što se dogodilo, a važno je i sada.
  present-for-habit: Ovaj glagolski oblik izriče ono što se redovito događa ili općenito vrijedi.
  present-for-future: Prezent služi i za budućnost kad je vrijeme jasno iz ostatka rečenice.
  present-for-continuing: Ono što je počelo prije i još traje izriče se prezentom.
  perfect-for-continuing: Ono što je počelo prije i još traje izriče se perfektom, a ne prezentom.
  tense-matches-time: Glagolsko vrijeme mora odgovarati vremenu koje zadaje ostatak rečenice.
  new-situation: "Riječ $1 pokazuje da se situacija promijenila: sada je drukčije nego prije."
  lasting-state: Oblik $1 izriče stanje koje traje nakon radnje koja ga je izazvala.
  subjunctive-for-unreal: Glagol ima poseban oblik za ono što se želi, dovodi u sumnju ili zamišlja, a ne iznosi kao činjenica.
  hearsay-form: Ovaj glagolski oblik pokazuje da govornik to nije vidio, nego je čuo ili zaključio.
  linking-verb-form: Oblik $1 povezuje ovu radnju sa sljedećim glagolom, koji izriče vrijeme za obje radnje.
  motion-verb-kind: Glagoli kretanja razlikuju se po tome kako se putuje i ide li se jednom ili više puta. Ovdje je potreban $1.
  actor-voice: Ovaj glagolski oblik u središte rečenice stavlja vršitelja radnje.
  object-voice: Ovaj glagolski oblik u središte rečenice stavlja osobu ili stvar koju radnja zahvaća.
  transitive-pair: Glagol $1 služi za ono što se događa samo od sebe, a $2 za ono što netko izazove.
  be-for-identity: Glagol $1 povezuje osobu ili stvar s time tko je ili što je.
  be-for-state: Glagol $1 kaže kako je ili gdje je netko ili nešto, a ne što je.
  animate-or-thing: Za živa bića upotrijebite $1, a za stvari $2.
  vowel-harmony: Samoglasnik u nastavku ili čestici prilagođava se samoglasnicima ispred sebe.
  form-by-next-sound: Oblik $1 bira se prema prvom glasu sljedeće riječi.
  form-by-previous-sound: Oblik $1 bira se prema glasu koji mu prethodi.
  stem-changes: Riječ $1 mijenja se i iznutra, a ne samo na kraju, pa joj oblike učite jedan po jedan.
  contraction: Kad se $1 i $2 nađu zajedno, stapaju se u jednu riječ.
  polite-you: Oblikom $1 obraćate se nekomu s poštovanjem, primjerice nepoznatoj ili starijoj osobi.
  polite-ending: Oblik $1 izražava uljudnost prema sugovorniku, a ne mijenja značenje.
  honorific-form: Oblik $1 izražava poštovanje prema osobi o kojoj se govori. Ne upotrebljavajte ga za sebe.
  humble-form: Oblikom $1 skromno govorite o sebi i svojima te tako iskazujete čast drugomu.
  kin-term-as-pronoun: Ljudi se oslovljavaju riječju koja odgovara njihovoj dobi i odnosu, a ovdje je to $1.
  subject-in-verb: Oblik glagola već pokazuje o kome je riječ pa se osobna zamjenica dodaje samo radi isticanja.
  left-unsaid: Ono što je jasno iz situacije ne izriče se.
  no-verb-be: Glagol biti ovdje nije potreban. Dovoljno je staviti dva dijela jedan uz drugi.
  time-from-context: Glagol se ne mijenja po vremenima. Kada se što događa, pokazuju vremenske riječi ili situacija.
  impersonal-no-subject: Ova rečenica opisuje situaciju u kojoj nitko ne djeluje pa nema subjekta.
  no-linker-needed: Rečenice jednostavno stoje jedna uz drugu. Kako su povezane, vidi se iz redoslijeda i smisla.
  verb-singular-before-subject: Glagol ispred subjekta ostaje u jednini i kad je subjekt u množini. Slaže se samo u rodu.
  number-opposite-gender: Brojevi od tri do deset uz imenicu muškoga roda dobivaju ženski nastavak, a uz imenicu ženskoga roda gube ga.
  subjunctive-for-future: Iza $1 događaj koji tek predstoji izriče se konjunktivom, a ne običnim prezentom ili futurom.
  form-of-word: "Riječ $1 za ovu uporabu ima poseban oblik: $2."
  person-ending-on: Nastavak koji pokazuje o kome je riječ ovdje se dodaje na $1.
  subject-as-owner: U ovakvoj se rečenici subjekt označuje kao vlasnik, a glagol dobiva odgovarajući posvojni nastavak.
  neutral-degree-word: Sam pridjev upućuje na usporedbu. Uz $1 postaje obična izjava, a ta riječ ne mora značiti vrlo.
  sums-up-before-verb: Riječ $1 obuhvaća sve prije navedene osobe, stvari ili slučajeve i stoji ispred glagola.
  result-reachable: Između radnje i njezina ishoda $1 kaže može li se taj ishod postići.
  word-needed: Ova je konstrukcija nepotpuna bez $1.
  word-not-needed: Ostale riječi već obavljaju taj posao pa je riječ $1 suvišna.
  fixed-pair: "$1 i $2 dolaze u paru: jedno traži drugo."
  fixed-expression: $1 je ustaljen izraz. Naučite ga u cjelini i ne mijenjajte mu ni riječi ni njihov red.
  verb-takes-preposition: Riječ $1 sa svojom se dopunom povezuje s pomoću $2. Učite ih zajedno.
  verb-takes-direct-object: Uz $1 objekt dolazi izravno, bez vezne riječi između njih.
  word-for-this-sense: Ovo značenje traži $1. Sličan izraz $2 rabi se u drugim situacijama.
  form-needed: Ova konstrukcija traži oblik koji se zove $1.
  form-matches-speaker: Ova riječ ovisi o tome tko govori, primjerice muškarac ili žena.
  form-matches-listener: "Oblik mora odgovarati onomu komu se obraćate: rodu, broju i tomu koliko ste bliski."
  negation-with: Ovakva se rečenica niječe riječju $1.
  negation-around-verb: "Nijekanje ima dva dijela: $1 ide ispred glagola, a $2 iza njega."
  question-with: Dodate li $1, izjava postaje pitanje na koje se odgovara s da ili ne.
  question-by-intonation: Pitanje može imati isti red riječi kao izjava. Prepoznaje se samo po intonaciji ili upitniku.
  question-by-alternatives: Pitajte tako da zajedno ponudite jesni i niječni oblik, kao u izrazu $1.
  have-with: "Glagol $1 kaže da netko nešto ima: vlasnik je subjekt, a stvar objekt."
  have-as-existence: Da biste izrekli posjedovanje, s pomoću $1 recite da stvar postoji kod vlasnika ili za njega.
  existence-with: Izraz $1 kaže da nešto postoji ili da se negdje nalazi.
  absence-with: Izraz $1 kaže da nečega nema ili da netko nešto nema.
  like-with: Uz $1 subjekt je osoba koja nešto voli, a objekt ono što voli.
  liked-thing-is-subject: Uz $1 subjekt je ono što se sviđa ili želi, a ne osoba koja to osjeća.
  want-with: Izraz $1 kaže što netko želi imati ili učiniti.
  command-form: Da biste nekomu rekli što da učini, upotrijebite imperativ. Sugovornika ne treba imenovati.
  negative-command-with: Da biste nekomu rekli da nešto ne čini, upotrijebite $1.
  suggestion-with: Izrazom $1 predlaže se da se nešto učini zajedno.
  ability-with: Izraz $1 kaže da netko nešto može učiniti.
  skill-or-possibility: Izraz $1 služi za naučenu vještinu, a $2 za ono što okolnosti dopuštaju.
  past-with: Oblik $1 pokazuje da se radnja već dogodila.
  past-negation-with: Da biste rekli da se nešto nije dogodilo, upotrijebite $1.
  future-with: Oblik $1 pokazuje da radnja tek predstoji.
  plan-with: Izraz $1 prikazuje radnju kao nečiju namjeru.
  progressive-with: Izraz $1 pokazuje da je radnja u tijeku u vrijeme o kojem se govori.
  simple-form-for-progress: Običan glagolski oblik izriče i radnju u tijeku. To može pojasniti vremenska riječ.
  adverb-with: S pomoću $1 opis postaje način na koji se nešto radi.
  comparative-with: Oblik $1 pokazuje da jedno ima neku osobinu u većoj mjeri nego drugo.
  than-with: Riječ $1 označuje ono s čim se nešto uspoređuje.
  superlative-with: Oblik $1 izdvaja ono što ima neku osobinu u najvećoj mjeri.
  equality-with: Izraz $1 kaže da dvije osobe ili stvari imaju neku osobinu u jednakoj mjeri.
  necessity-with: Izraz $1 kaže da se nešto mora učiniti.
  advice-with: Izraz $1 prikazuje radnju kao dobru ideju, a ne kao obvezu.
  reason-with: Izraz $1 označuje uzrok. Drugi dio kaže što se njime objašnjava.
  contrast-with: Izraz $1 povezuje dvije misli kad se druga protivi onomu na što prva upućuje.
  consequence-with: Izraz $1 vodi od činjenice do onoga što iz nje slijedi.
  request-with: Izraz $1 pretvara zapovijed u uljudnu molbu.
  experience-with: Izraz $1 govori o tome je li se nešto ikad dogodilo u nečijem životu.
  already-with: Izraz $1 kaže da se nešto već dogodilo, možda i prije nego što se očekivalo.
  still-with: Izraz $1 kaže da stanje traje nepromijenjeno.
  not-yet-with: Izraz $1 rabi se kad se nešto dosad nije dogodilo, ali se i dalje očekuje.
  that-clause-with: Riječ $1 cijelu izjavu pretvara u ono što netko kaže, misli ili zna.
  when-with: Uz $1 jedan događaj određuje vrijeme u koje se zbiva drugi.
  relative-with: Riječ $1 povezuje odnosnu rečenicu s imenicom i pomaže odrediti na koga se ili na što misli.
  relative-word-form: Odnosna se zamjenica slaže s imenicom koju opisuje, ali padež joj ovisi o službi u vlastitoj rečenici.
  relative-by-verb-form: Uz glagolski oblik $1 cijela rečenica može opisivati imenicu bez odnosne zamjenice.
  relative-correlative: Riječ $1 otvara odnosnu rečenicu, a $2 na nju upućuje u glavnoj.
  condition-with: Izraz $1 označuje uvjet koji se doista može ispuniti. Druga rečenica izriče posljedicu.
  unless-with: Izraz $1 označuje jedini slučaj u kojem glavna izjava ne bi vrijedila.
  as-long-as-with: Izraz $1 kaže da jedno vrijedi dok god vrijedi i drugo.
  background-and-event: Oblik $1 pokazuje što je bilo u tijeku, a $2 što se za to vrijeme dogodilo.
  before-with: "Izraz $1 označuje kasniju radnju: glavni se događaj zbiva prije nje."
  after-with: Izraz $1 označuje radnju koja prva završava. Glavni događaj dolazi nakon nje.
  purpose-with: "Izraz $1 označuje svrhu radnje: cilj koji netko želi postići."
  purpose-for-other-with: "Izraz $1 označuje cilj s vlastitim subjektom: netko djeluje da bi se moglo dogoditi nešto drugo."
  reported-tense-shifts: Kad prenosite što je prije rečeno, glagol se pomiče korak dalje u prošlost.
  reported-tense-stays: Prenesene riječi zadržavaju glagolsko vrijeme koje je govornik izvorno upotrijebio.
  indirect-question-with: Riječ $1 označuje pitanje uklopljeno u drugu rečenicu.
  indirect-question-order: Pitanje unutar druge rečenice ima red riječi kao svaka zavisna rečenica, a ne kao izravno pitanje.
  ask-someone-with: Izraz $1 označuje radnju koja se od nekoga drugog traži ili mu se nalaže.
  duration-with: Izraz $1 označuje koliko nešto traje.
  since-with: Izraz $1 mjeri vrijeme od početka nečega do sada.
  past-habit-with: Izraz $1 kaže što se nekad redovito događalo, a možda se više ne događa.
  start-stop-with: Izraz $1 uz radnju kaže da ona počinje, nastavlja se ili prestaje.
  become-with: Izraz $1 pokazuje prijelaz u novo stanje.
  passive-with: Uz $1 rečenica govori o tome što se nekomu ili nečemu čini. Vršitelja ne treba imenovati.
  agent-with: Izraz $1 označuje vršitelja radnje kad rečenica govori o onome koga radnja zahvaća.
  people-in-general-with: Izraz $1 govori o tome što ljudi općenito čine, a nikoga ne imenuje.
  possibility-with: Izraz $1 prikazuje nešto kao moguće, ali ne i sigurno.
  deduction-with: Izraz $1 označuje zaključak koji govornik izvodi iz onoga što zna.
  seeming-with: Izraz $1 iznosi dojam, bez tvrdnje da je to činjenica.
  too-much-with: Izraz $1 kaže da nešto prelazi pravu mjeru.
  enough-with: Izraz $1 kaže da nešto doseže potrebnu mjeru.
  although-with: Izrazom $1 priznaje se činjenica, a glavna izjava vrijedi unatoč njoj.
  unreal-condition-with: Izraz $1 označuje uvjet koji je samo zamišljen i ne odgovara stvarnosti.
  unreal-result-with: Oblik $1 pokazuje što bi se dogodilo da su stvari drukčije.
  past-form-for-unreal: Prošli oblik ovdje ne izriče prošlost, nego odmak od stvarnosti.
  wish-with: Izraz $1 izriče želju da stvari budu drukčije nego što jesu.
  unreal-past-with: Izrazom $1 zamišlja se prošlost koja se nije dogodila i više se ne može promijeniti.
  should-have-with: Izraz $1 kaže što je bilo ispravno učiniti i daje naslutiti da je ispalo drukčije.
  have-done-with: Izraz $1 pokazuje da subjekt posao naručuje, a obavlja ga netko drugi.
  causative-with: Izraz $1 pokazuje da jedna osoba ili stvar navodi drugu na radnju.
  permission-with: Izraz $1 pokazuje da netko nešto smije učiniti.
  degree-result-with: Izraz $1 povezuje visok stupanj nečega s posljedicom koju donosi.
  the-more-with: Izraz $1 označuje jednu promjenu, a $2 drugu, koja ide ukorak s njom.
  in-step-with: Izraz $1 pokazuje da se jedno mijenja ukorak s drugim.
  earlier-past-with: Izraz $1 pokazuje da se ovo dogodilo prije nekoga drugog trenutka u prošlosti.
  as-soon-as-with: Izraz $1 pokazuje da jedan događaj slijedi odmah nakon drugoga.
  until-with: Izraz $1 označuje granicu do koje nešto traje.
  empty-negative: Uz $1 glagol dobiva niječnu riječ koja pripada konstrukciji i ništa ne niječe.
  not-only-with: Izraz $1 kaže da ono prvo nije sve, a $2 dodaje još nešto.
  either-or-with: Izraz $1 nabraja mogućnosti od kojih vrijedi jedna.
  neither-nor-with: Uz $1 redom se isključuje svaka od navedenih mogućnosti.
  whose-with: Izraz $1 opisuje osobu ili stvar po nečemu što joj pripada.
  where-clause-with: Izraz $1 opisuje mjesto po onome što se ondje događa.
  extra-information: Ovaj dio usput dodaje podatak. Nije potreban da bi se znalo o kome je ili o čemu riječ.
  instead-with: Izraz $1 označuje ono od čega se odustaje u korist nečega drugog.
  without-doing-with: Izraz $1 označuje radnju koja izostaje dok se glavna odvija.
  preference-with: Izraz $1 uspoređuje dvije mogućnosti i pokazuje kojoj se daje prednost.
  hearsay-with: Izraz $1 prenosi što se govori ili vjeruje, bez jamstva da je to istina.
  demand-takes-form: Ono što se preporučuje ili zahtijeva još nije činjenica pa glagol dolazi u obliku koji se zove $1.
  whereas-with: Izraz $1 stavlja dvije činjenice jednu uz drugu da pokaže po čemu se razlikuju.
  despite-with: Izraz $1 označuje zapreku koja ne mijenja ishod.
  even-if-with: Izrazom $1 zamišlja se neki slučaj i kaže da bi ishod ostao isti.
  single-out-with: "Izraz $1 izdvaja jedan dio rečenice: baš taj i nijedan drugi."
  lead-up-with: Dio s izrazom $1 budi očekivanje, a ostatak rečenice donosi ono glavno.
  no-matter-with: "Izraz $1 ostavlja stupanj ili izbor otvorenim: ishod je u svakom slučaju isti."
  whether-or-not-with: Izraz $1 obuhvaća obje mogućnosti i kaže da nijedna ne mijenja ishod.
  mixed-condition: U uvjetu se zamišlja drukčija prošlost, a posljedica kaže kako bi bilo sada.
  past-deduction-with: Izrazom $1 iz onoga što se sada zna zaključuje se što se vjerojatno dogodilo prije.
  accompanying-with: Oblik $1 označuje radnju ili stanje koje prati glavnu radnju.
  shared-subject: Ova kratka rečenica nema vlastiti subjekt. Dijeli ga s glavnim glagolom.
  action-as-noun-with: Oblik $1 pretvara radnju u imenicu pa ona može biti subjekt ili objekt.
  formal-link-with: Izrazom $1 u službenom se stilu navodi na čemu se izjava temelji ili na što se odnosi.
  tendency-with: Izraz $1 kaže da se nešto često događa, ali ne tvrdi da je uvijek tako.
  partial-denial-with: Izraz $1 niječe samo dio tvrdnje ili jedno njezino tumačenje. Ostalo može biti točno.
  provided-with: "Izraz $1 postavlja uvjet: dogovor vrijedi samo ako se on ispuni."
  in-case-with: Izraz $1 označuje nešto što bi se moglo dogoditi i za što se vrijedi pripremiti.
  otherwise-with: Izraz $1 uvodi ono što će se dogoditi ako se ne učini što je upravo rečeno.
  only-after-with: Izraz $1 ističe da se nešto događa tek u tom trenutku, a ne prije.
  as-if-with: Izraz $1 uspoređuje situaciju s nekom koja je samo zamišljena.
  just-as-with: "Izraz $1 povlači usporedbu: što vrijedi u jednom slučaju, vrijedi i u drugome."
  let-alone-with: "Izraz $1 povezuje dva slučaja: ako je već jedan upitan, drugi ne dolazi u obzir."
  far-from-with: Izraz $1 odbacuje neki opis i daje naslutiti da je suprotno bliže istini.
  not-so-much-with: Izraz $1 odvaguje dva opisa i jedan odbacuje u korist točnijega.
  double-negative: Dva se nijekanja ovdje poništavaju i daju opreznu ili naglašenu potvrdu.
  understatement-with: Izraz $1 zvuči suzdržano, a sugovornik iz njega treba razumjeti nešto mnogo jače.
  rhetorical-question: Na ovo se pitanje ne očekuje odgovor. Njime se poručuje da je odgovor očit.
  parallel-halves: Obje su polovice jednako građene pa se ističu riječi po kojima se razlikuju.
  formal-duty-with: U službenim tekstovima $1 propisuje što je netko dužan učiniti.
  formal-right-with: U službenim tekstovima $1 kaže na što netko ima pravo.
  remote-condition-with: Izraz $1 u službenom stilu navodi slučaj koji nije vjerojatan, ali je moguć.
  extent-with: Izraz $1 ne govori o tome je li nešto točno, nego u kojoj mjeri.
  deny-inference-with: Izraz $1 ne osporava činjenicu, ali odbacuje zaključak koji bi netko iz nje mogao izvesti.
  soften-with: Izraz $1 čini izjavu manje izravnom i ostavlja mjesta tuđem mišljenju.
  tactful-refusal-with: Izraz $1 prikazuje odbijanje kao stvar žaljenja ili okolnosti, a ne manjka volje.
  literary-form: Izraz $1 pripada službenom ili književnom jeziku. U svakodnevnom se govoru rabi jednostavniji oblik.
  foreshadow-with: Izraz $1 iz trenutka u prošlosti gleda na ono što je tek imalo doći.
  nested-clauses: Jedna rečenica stoji unutar druge. Svaka zadržava svoj red riječi i u većoj djeluje kao jedan dio.
  were-it-not-with: Izrazom $1 zamišlja se da nečega nema, kako bi se pokazalo da je baš to presudilo.
  on-the-verge-with: Izraz $1 smješta nas u trenutak neposredno prije nekoga događaja.
  nearly-with: Izraz $1 kaže da se nešto zamalo dogodilo, ali ipak nije.
  repeat-left-out: Riječi koje bi se samo ponovile izostavljaju se. Sugovornik ih nadopunjuje iz druge polovice.
  stand-in-word: Izraz $1 zamjenjuje već izrečene riječi pa ih ne treba ponavljati.
  former-latter-with: Izraz $1 upućuje na prvu od dviju spomenutih stvari, a $2 na drugu.
  respectively-with: "Izraz $1 redom sparuje dva niza: prvo s prvim, drugo s drugim."
  concede-return-with: Izrazom $1 nešto se priznaje, a $2 vraća na ono što govornik zapravo želi reći.
  all-the-more-with: Izraz $1 kaže da je nešto zbog određenoga razloga još jače nego što bi inače bilo.
  verb-after-clitics: Kratke, nenaglašene riječi najprije zauzimaju svoje stalno mjesto, a glagol dolazi iza njih.
  verb-partner-position: Prefiks ili riječ koja s glagolom čini cjelinu obično stoji neposredno ispred njega. Uz nijekanje, naglašenu riječ ili zapovijed seli se iza njega.
  verb-marks-definite-object: "Glagol ima dva niza nastavaka: jedan za određeni objekt, a drugi za svaki drugi objekt ili kad objekta nema."
