labels:
  DEFINITE: žymimoji forma
  INDEFINITE: nežymimoji forma
  SINGULAR: vienaskaita
  PLURAL: daugiskaita
  DUAL: dviskaita
  MASCULINE: vyriškoji giminė
  FEMININE: moteriškoji giminė
  NEUTER: bevardė giminė
  COMMON_GENDER: bendroji giminė
  ANIMATE: gyva būtybė
  INANIMATE: negyvas daiktas
  NOUN_CLASS: daiktavardžio klasė
  CLASSIFIER: skaičiavimo žodis
  FIRST_PERSON: pirmasis asmuo
  SECOND_PERSON: antrasis asmuo
  THIRD_PERSON: trečiasis asmuo
  INCLUSIVE: su pašnekovu
  EXCLUSIVE: be pašnekovo
  SUBJECT: veiksnys
  OBJECT: papildinys
  TOPIC: tema
  FOCUS: loginis kirtis
  EMPHASIS: pabrėžimas
  CONTRAST: priešprieša
  NOMINATIVE: vardininkas
  ACCUSATIVE: galininkas
  GENITIVE: kilmininkas
  DATIVE: naudininkas
  INSTRUMENTAL: įnagininkas
  LOCATIVE: vietininkas
  PREPOSITIONAL: prielinksninis linksnis
  ABLATIVE: abliatyvas
  VOCATIVE: šauksmininkas
  PARTITIVE: partityvas
  ERGATIVE: veikėjo forma
  OBLIQUE: netiesioginis linksnis
  COMITATIVE: kartu su
  ABESSIVE: be
  INESSIVE: viduje
  ELATIVE: iš vidaus
  ILLATIVE: į vidų
  ADESSIVE: ant, prie
  ALLATIVE: į, link
  SUPERESSIVE: ant paviršiaus
  SUBLATIVE: kryptis ant
  DELATIVE: nuo, apie
  ESSIVE: esant kuo
  TRANSLATIVE: tampant kuo
  TERMINATIVE: iki
  POSSESSIVE: savybinė forma
  CONSTRUCT: susietoji daiktavardžio forma
  EZAFE: jungiamasis balsis
  PRESENT: esamasis laikas
  PAST: būtasis laikas
  FUTURE: būsimasis laikas
  PERFECT: atliktinis laikas
  PAST_PERFECT: ankstesnė praeitis
  IMPERFECT: tęstinė praeitis
  AORIST: paprastasis būtasis laikas
  PROGRESSIVE: vykstantis veiksmas
  HABITUAL: dažninė forma
  PERFECTIVE: įvykio veikslas
  IMPERFECTIVE: eigos veikslas
  EXPERIENTIAL: turėta patirtis
  RESULTATIVE: rezultatas
  DURATIVE: trunkanti būsena
  CHANGE_OF_STATE: nauja padėtis
  DIRECTIONAL: kryptis
  INDICATIVE: tiesioginė nuosaka
  SUBJUNCTIVE: konjunktyvas
  CONDITIONAL: tariamoji nuosaka
  IMPERATIVE: liepiamoji nuosaka
  JUSSIVE: jusyvas
  OPTATIVE: geidžiamoji nuosaka
  VOLITIONAL: ketinimas
  NECESSITATIVE: būtinybė
  POTENTIAL: galėjimas
  EVIDENTIAL: netiesioginė nuosaka
  PRESUMPTIVE: spėjimas
  INFINITIVE: bendratis
  SUPINE: supinas
  STEM: kamienas
  PARTICIPLE: dalyvis
  GERUND: gerundijus
  CONVERB: šalutinio veiksmo forma
  VERBAL_NOUN: veiksmažodinis daiktavardis
  ATTRIBUTIVE: pažyminio forma
  ADVERBIAL: prieveiksmio forma
  PASSIVE: neveikiamoji rūšis
  CAUSATIVE: versti ar leisti
  REFLEXIVE: sangrąža
  RECIPROCAL: vienas kitą
  APPLICATIVE: daroma kitam
  ACTOR_VOICE: svarbiausias veikėjas
  OBJECT_VOICE: svarbiausias objektas
  LOCATIVE_VOICE: svarbiausia kryptis
  COMPARATIVE: aukštesnysis laipsnis
  SUPERLATIVE: aukščiausiasis laipsnis
  FAMILIAR: draugiška forma
  POLITE: mandagi forma
  HONORIFIC: pagarbi forma
  HUMBLE: kukli forma
  SOFTENER: švelninamasis žodis
  QUESTION: klausimas
  RELATIVE: kuris, kuri
  LINKER: jungiamasis žodis
  QUOTATIVE: citatos žodelis
  NOMINALIZER: paverčia daiktavardžiu
  NEGATIVE: neiginys
  AUXILIARY: pagalbinis veiksmažodis
  COPULA: jungtis
  PLACEHOLDER: formalusis žodis
  IMPERSONAL: beasmenė forma
  PARTICLE: dalelytė
  PART: kita dalis

notes:
  subject-first: Veiksnys paprastai pradeda sakinį, todėl klausytojas iškart žino, apie ką kalbama.
  subject-before-verb: "Veiksnys eina prieš veiksmažodį: pirma pasakoma kas, paskui – ką veikia."
  subject-after-verb-second: Kai sakinį pradeda kita dalis, veiksmažodis lieka antroje vietoje, o veiksnys nukeliamas už jo.
  subject-after-verb: Pirma pasakomas veiksmažodis, o po jo einantis veiksnys parodo, apie ką kalbama.
  subject-after-verb-in-question: Klausiant veiksnys nukeliamas už veiksmažodžio, o jei yra pagalbinis veiksmažodis – už šio.
  subject-before-complement: Pirma įvardijamas asmuo ar daiktas, paskui pasakoma, kas arba koks jis yra.
  subject-after-complement: Pirma eina apibūdinimas, o po jo – apibūdinamas asmuo ar daiktas.
  new-subject-last: Veiksnys, kuris klausytojui yra naujiena, paliekamas pabaigai.
  existing-thing-after-verb: Sakant, kad kas nors yra, pirma eina veiksmažodis, o paskui įvardijamas pats dalykas.
  placeholder-subject: $1 užima veiksnio vietą šalia veiksmažodžio, bet nieko neįvardija.
  verb-after-subject: "Veiksmažodis eina po veiksnio: pirma pasakoma kas, paskui – ką jis veikia ar kas jis yra."
  verb-second: Pagrindiniame sakinyje veiksmažodis eina antras, kad ir kuri dalis būtų pirma.
  verb-last: Veiksmažodis užbaigia sakinį. Kas, ką, kur ir kada pasakoma prieš jį.
  verb-last-after: Po $1 veiksmažodis keliamas į šalutinio sakinio galą.
  verb-last-in-subclause: Šalutiniame sakinyje veiksmažodis keliamas į galą.
  verb-first: "Sakinį paprastai pradeda veiksmažodis: pirma pasakoma, kas vyksta, paskui – kas dalyvauja."
  verb-first-no-subject: Veiksnys čia nepasakytas, todėl galima pradėti iškart nuo veiksmažodžio.
  verb-first-after-clause: Pirmąją vietą užima šalutinis sakinys, todėl pagrindinis veiksmažodis eina iškart po jo.
  verb-first-in-question: Veiksmažodis pradžioje rodo, kad tai klausimas, į kurį atsakoma „taip“ arba „ne“.
  verb-first-in-command: Liepimas pradedamas veiksmažodžiu, todėl klausytojas iškart išgirsta, ką daryti.
  verb-after-question-word: Pirma eina klausiamoji dalis, o iškart po jos – veiksmažodis.
  verb-after-opener: Pirmoji sakinio dalis yra atspirties taškas, o po jos einantis veiksmažodis pasako, kas vyksta.
  verb-after-linker: Sakinį pradeda jungiamasis žodis, o veiksmažodis eina po jo, kaip paprastame teiginyje.
  verb-before-object: Pirma eina veiksmažodis, paskui – jo reikšmę papildantys žodžiai.
  verb-after-object: Pirma eina veiksmažodžio reikšmę papildantys žodžiai, o po jų – pats veiksmažodis.
  verb-before-clause: Pirma eina veiksmažodis, o po jo – mintį užbaigiantis šalutinis sakinys.
  verb-before-new-subject: Kai sakiniu pristatomas naujas asmuo ar daiktas, veiksmažodis pasakomas anksčiau už jį.
  verb-before-subject-after: Kai sakinį pradeda $1, veiksmažodis keliamas prieš veiksnį.
  verb-first-in-condition: Veiksmažodis pradžioje rodo, kad tai sąlyga, todėl jungtuko nereikia.
  verb-after-experiencer: Pirma įvardijamas tas, kas jaučia, turi ar kam ko nors reikia, o paskui eina veiksmažodis.
  second-verb-last: Pradžioje lieka tik pirmoji tarinio dalis. Kitos keliamos į sakinio galą.
  second-verb-follows: Po pirmojo veiksmažodžio eina dalis, kuri papildo jo reikšmę.
  helper-before-verb: Pagalbinis veiksmažodis eina prieš tą, kuris įvardija veiksmą.
  helper-after-verb: Pirma įvardijamas veiksmas. Po jo einantis pagalbinis veiksmažodis rodo laiką, galėjimą, būtinybę ar požiūrį.
  main-verb-before-helper: Veiksmą įvardijantis veiksmažodis eina prieš pagalbinį.
  verbs-together: Tarinio dalys eina greta ir sudaro vieną visumą.
  verbs-in-time-order: "Keli veiksmažodžiai rikiuojami pagal įvykių eilę: kas vyksta pirma, tas pirma ir pasakoma."
  result-after-verb: Pirma pasakomas veiksmas, o paskui – jo rezultatą ar kryptį rodantis žodis.
  object-after-verb: "Papildinys eina po veiksmažodžio: pirma veiksmas, paskui – tai, į ką jis nukreiptas."
  object-before-verb: "Papildinys eina prieš veiksmažodį: pirma tai, į ką nukreiptas veiksmas, paskui – pats veiksmas."
  object-between-verbs: Dvi tarinio dalys sudaro rėmus, o papildinys įterpiamas tarp jų.
  object-after-subject: Veikėjas paprastai įvardijamas anksčiau už asmenį ar daiktą, į kurį nukreiptas veiksmas.
  object-after-receiver: Pirma pasakoma, kas gauna, paskui – ką gauna.
  object-before-receiver: Pirma pasakoma, kas duodama, paskui – kam.
  object-before-verb-with: $1 perkelia papildinį prieš veiksmažodį, o šis pasako, kas su juo daroma.
  receiver-before-object: Gavėjas įvardijamas anksčiau už tai, kas duodama, rodoma ar sakoma.
  receiver-after-object: Pirma įvardijamas daiktas, paskui – tas, kam jis skirtas.
  receiver-after-verb: Tas, kam skirtas veiksmas, įvardijamas po veiksmažodžio.
  receiver-before-verb: Tas, kam skirtas veiksmas, įvardijamas prieš veiksmažodį.
  pronoun-before-verb: Trumpas nepabrėžiamas įvardis eina prieš veiksmažodį net ten, kur daiktavardis eitų po jo.
  pronoun-attached-after-verb: Vartojant šią veiksmažodžio formą, trumpas įvardis eina po jos ir prie jos prisišlieja.
  pronoun-early: Trumpas įvardis nurodo tai, kas jau žinoma, todėl eina anksčiau už naują informaciją.
  clitic-second: Trumpi nekirčiuoti žodeliai negali pradėti sakinio. Jie eina iškart po pirmojo žodžio ar junginio.
  clitic-cluster: Trumpi nekirčiuoti žodeliai šliejasi prie ankstesnio žodžio ir rikiuojasi nustatyta tvarka.
  complement-after-verb: Kas ar koks kas nors yra arba kuo tampa, pasakoma po veiksmažodžio.
  complement-before-verb: Kas ar koks kas nors yra arba kuo tampa, pasakoma prieš veiksmažodį.
  complement-after-subject: Apibūdinimas eina po apibūdinamo asmens ar daikto.
  complement-first: Sakinį pradeda apibūdinimas, nes kalbėtojui jis svarbiausias.
  complement-after-object: Pirma įvardijamas objektas, paskui pasakoma, kas jis yra, kuo tampa ar kaip vadinamas.
  topic-first: Pirma įvardijama, apie ką kalbama, o paskui apie tai kas nors pasakoma.
  topic-before-comment: Tema eina anksčiau už tai, kas apie ją sakoma, net jei prieš ją nurodomos aplinkybės.
  subject-after-topic: Tema nubrėžia ribas, o po jos einantis veiksnys įvardija, kas čia svarbu.
  focus-before-verb: Prieš pat veiksmažodį pasakoma nauja ar svarbiausia informacija.
  verb-after-focus: Veiksmažodis eina iškart po labiausiai pabrėžiamų žodžių.
  focus-last: Kas jau žinoma, pasakoma pradžioje, o kas nauja ar svarbu, paliekama pabaigai.
  emphasis-first: Į pradžią perkelta dalis pabrėžiama arba priešinama su kuo nors kitu.
  experiencer-first: Pirma įvardijamas tas, kas jaučia, turi ar kam ko nors reikia, nors gramatiškai tai ne veiksnys.
  experiencer-before-verb: Asmuo įvardijamas prieš žodį, kuris pasako, ką jis jaučia, turi ar ko jam reikia.
  experiencer-after-verb: Pirma įvardijamas jausmas, poreikis ar būsena, paskui – tai patiriantis asmuo.
  thing-after-experiencer: Pirma įvardijamas asmuo, o paskui – ką jis turi, kas jam patinka ar ko jam reikia.
  doer-after-verb: Veikėjas įvardijamas po veiksmažodžio, net jei sakinio tema yra kas kita.
  doer-before-verb: Veikėjas įvardijamas prieš veiksmažodį, net jei gramatiškai jis nėra veiksnys.
  time-first: Sakinį gali pradėti laiko aplinkybė. Ji sukuria foną viskam, kas sakoma toliau.
  time-before-verb: Pirma nurodomas laikas, paskui pasakoma, kas vyksta ar kokia padėtis.
  time-after-verb: Laikas nurodomas po veiksmažodžio, nebent perkeliamas į priekį kaip veiksmo fonas.
  time-after-subject: Laikas nurodomas anksti – iškart po asmens ar daikto, apie kurį kalbama.
  time-before-place: Kai nurodomas ir laikas, ir vieta, laikas paprastai eina pirmas.
  frequency-before-verb: Trumpi žodžiai, rodantys, kaip dažnai kas vyksta arba ar jau įvyko, eina prieš pagrindinį veiksmažodį.
  frequency-after-verb: Trumpi žodžiai, rodantys, kaip dažnai kas vyksta arba ar jau įvyko, eina po asmenuojamo veiksmažodžio.
  duration-after-verb: Kiek laiko ar kiek kartų kas nors vyksta, pasakoma po veiksmažodžio.
  place-first: Sakinį gali pradėti vietos aplinkybė, o toliau pasakoma, kas ten yra ar vyksta.
  place-after-verb: Pirma eina veiksmažodis, o po jo pasakoma, kur, į kur ar iš kur.
  place-before-verb: Kur, į kur ar iš kur, pasakoma prieš veiksmažodį.
  place-before-time: "Vieta paprastai nurodoma anksčiau už laiką: pirma – kur, paskui – kada."
  place-after-subject: Pirma įvardijamas asmuo ar daiktas, paskui nurodoma vieta.
  destination-after-verb: Vieta, kurioje kas nors atsiduria, nurodoma po veiksmažodžio kaip veiksmo rezultatas.
  manner-after-verb: Pirma įvardijamas veiksmas, paskui priduriama, kaip, kodėl, kiek ar su kuo.
  manner-before-verb: Kaip, kodėl, kiek ar su kuo, pasakoma prieš veiksmažodį.
  manner-after-object: Veiksmažodis ir papildinys lieka greta, o aplinkybės eina po jų.
  manner-after-subject: Kai veiksmažodis praleistas, būdą nusakantys žodžiai eina iškart po veiksnio.
  manner-first: Sakinį gali pradėti priežastis ar kita aplinkybė – kaip fonas tam, kas sakoma toliau.
  detail-before-description: Žodžiai, kurie tikslina apibūdinimą ar rodo jo laipsnį, eina prieš jį.
  detail-after-description: Pirma eina apibūdinimas, paskui – žodžiai, kurie jį tikslina ar rodo jo laipsnį.
  detail-between-verbs: Veiksmo aplinkybės įterpiamos į rėmus, kuriuos sudaro dvi tarinio dalys.
  coverb-before-verb: Junginys su $1 nusako aplinkybes, todėl eina prieš pagrindinį veiksmą ar apibūdinimą.
  standard-before-adjective: Pirma pasakoma, su kuo lyginama, paskui įvardijama lyginama ypatybė.
  standard-after-adjective: Pirma įvardijama ypatybė, paskui pasakoma, su kuo lyginama.
  comparison-first: Kai du dalykai kinta kartu, abi sakinio pusės pradedamos lyginamaisiais žodžiais.
  long-phrase-last: Ilgą junginį ar priduriamą mintį galima palikti pabaigai, kad sakinio branduolys liktų vientisas.
  question-word-first: Sakinį pradeda klausiamasis žodis, todėl klausytojas iškart žino, ko klausiama.
  question-word-in-place: Klausiamasis žodis į pradžią nekeliamas. Jis lieka ten, kur būtų atsakymas.
  question-word-before-verb: Klausiamasis žodis eina prieš pat veiksmažodį – ten, kur tenka loginis kirtis.
  question-particle-first: $1 pradeda sakinį ir paverčia jį klausimu.
  question-particle-last: $1 sakinio gale rodo klausimą. Kitų žodžių tvarka lieka įprasta.
  question-particle-after-focus: $1 rodo klausimą ir eina iškart po žodžio, apie kurį klausiama.
  negation-before-verb: Neiginys eina prieš neigiamą veiksmažodį.
  negation-after-verb: Neiginys eina po asmenuojamo veiksmažodžio.
  negation-before-verb-in-subclause: Šalutiniame sakinyje neiginys eina prieš veiksmažodį.
  negation-before-denied: Neiginys eina prieš pat tą dalį, kurią neigia.
  negation-after-denied: Pirma įvardijamas daiktas ar ypatybė, o paskui eina neiginys.
  negation-first: Neiginys pradeda sakinį ir paneigia tai, kas sakoma toliau.
  negation-last: Neiginys eina gale ir paneigia tai, kas pasakyta prieš jį.
  verb-after-negation: Pirma eina neiginys, o po jo – veiksmažodis, kurį jis neigia.
  adverb-before-verb: Trumpas žodis, kuris teiginį apriboja ar suteikia jam atspalvį, eina prieš veiksmą ar apibūdinimą.
  adverb-after-verb: Trumpas žodis, kuris teiginį apriboja ar suteikia jam atspalvį, eina po asmenuojamo veiksmažodžio.
  comment-first: Žodis, rodantis kalbėtojo požiūrį į visą teiginį, gali eiti jo pradžioje.
  particle-first: $1 pradeda sakinį ir parodo, kokio pobūdžio mintis bus pasakyta.
  particle-second: $1 negali pradėti sakinio ir eina po pirmojo žodžio ar junginio.
  particle-last: $1 eina gale ir suteikia atspalvį viskam, kas pasakyta anksčiau.
  particle-before-focus: $1 eina prieš pat išskiriamus žodžius. Perkėlus kitur, pasikeičia prasmė.
  particle-after-focus: $1 eina iškart po išskiriamų žodžių. Perkėlus kitur, pasikeičia prasmė.
  marker-before-verb: $1 eina prieš veiksmažodį ir rodo, kada veiksmas vyksta ar kiek jis pažengęs.
  marker-after-verb: $1 eina po veiksmažodžio ir rodo, ar veiksmas baigtas, tebevyksta, ar dar tik įvyks.
  response-first: Pasisveikinimas, reakcija ar trumpas atsakymas eina pradžioje, atskirai nuo tolesnio sakinio.
  address-first: Kreipinys pradžioje patraukia klausytojo dėmesį. Sakinio dalimi jis nelaikomas.
  address-last: Kreipinį galima pridurti gale, kai mintis jau pasakyta.
  courtesy-before-verb: Mandagumo žodis eina prieš veiksmažodį ir iš pat pradžių sušvelnina prašymą.
  courtesy-last: Mandagumo žodis gale padaro mandagų visą sakinį.
  tag-last: Trumpu klausimu sakinio gale klausytojas kviečiamas pritarti.
  aside-after-phrase: Įterpinys eina po žodžių, kuriuos komentuoja. Sakinys būtų užbaigtas ir be jo.
  fragment-alone: Trumpam atsakymui ar šūksniui viso sakinio nereikia. Visa kita aišku iš situacijos.
  linker-first: Jungiamasis žodis pradeda savo sakinio dėmenį ir rodo, kaip šis susijęs su kitais.
  linker-last: Jungiamasis žodis užbaigia savo dėmenį ir visą jį susieja su likusiu sakiniu.
  linker-between-clauses: Šis žodis jungia du lygiaverčius teiginius ir eina tarp jų. Abiejų žodžių tvarka nesikeičia.
  linker-opens-sentence: Jungiamasis žodis pradžioje susieja šį teiginį su tuo, kas pasakyta anksčiau.
  linker-after-subject: Šis jungiamasis žodis eina sakinio viduje, po asmens ar daikto, apie kurį kalbama.
  linker-after-verb: Šis jungiamasis žodis eina ne sakinio pradžioje, o po veiksmažodžio.
  linker-before-verb: Šis jungiamasis žodis eina prieš veiksmą ar apibūdinimą, kurį prijungia.
  linker-takes-first-place: $1 užima pirmąją sakinio vietą, todėl toliau iškart eina veiksmažodis.
  correlative-opens-main: $1 pratęsia ankstesnį sakinio dėmenį ir pradeda tai, kas iš jo išplaukia.
  relative-word-first: Į daiktavardį nurodantis žodis pradeda pažyminio sakinį, kad ir kokia jo dalis būtų.
  opener-first: $1 kartu su priklausomais žodžiais pradeda šalutinį sakinį, kad ir kokia jo dalis būtų.
  relative-after-noun: Pirma įvardijamas asmuo ar daiktas. Po jo eina jį apibūdinantis sakinys.
  relative-before-noun: Pirma eina visas pažyminio sakinys, o po jo – apibūdinamas daiktavardis.
  clause-before-main: Aplinkybes nusakantis šalutinis sakinys eina pirmas ir veda prie pagrindinės minties.
  clause-after-main: Pirma pasakoma pagrindinė mintis, o šis sakinys ją paaiškina ar papildo.
  content-before-verb: Pirma eina tai, kas sakoma, manoma ar ko norima, o paskui – tai perteikiantis veiksmažodis.
  content-after-verb: Tai, kas sakoma, manoma ar ko norima, eina po tai pristatančio veiksmažodžio.
  quotative-after-quote: $1 užbaigia perteikiamus žodžius ar mintis tarsi ištartos kabutės.
  converb-before-main: Šis veiksmažodis užbaigia savo dėmenį forma, kuri rodo, kad pagrindinis veiksmas dar bus pasakytas.
  infinitive-last: Bendratis eina savo junginio gale, po visų nuo jos priklausančių žodžių.
  infinitive-first: Šiai veiksmažodžio formai atskiro veiksnio nereikia. Ji pradeda junginį, o kiti žodžiai eina po jos.
  reporting-verb-after-quote: Po tiesioginės kalbos kalbėjimo veiksmažodis eina anksčiau, nei įvardijamas kalbėtojas.
  subject-after-particle: Po $1 negali iškart eiti veiksmažodis. Pirma eina veiksnys – daiktavardis arba prišlietas įvardis.
  adjective-before-noun: Pažyminys eina prieš daiktavardį.
  adjective-after-noun: Pirma eina daiktavardis, o po jo – jį apibūdinantis žodis.
  word-before-noun: $1 eina prieš daiktavardį, su kuriuo siejasi.
  word-after-noun: $1 eina po daiktavardžio, su kuriuo siejasi.
  word-before-word: Kai šie žodžiai vartojami kartu, $1 eina prieš $2.
  owner-before-thing: Pirma įvardijamas savininkas, paskui – tai, kas jam priklauso.
  owner-after-thing: Pirma įvardijamas daiktas, paskui pasakoma, kieno jis.
  definite-known: $1 rodo, kad klausytojui aišku, apie kurį asmenį ar daiktą kalbama.
  indefinite-new: $1 pristato asmenį ar daiktą, kurio klausytojas dar nežino.
  definite-ending: Kad kalbama apie konkretų, žinomą dalyką, rodo ne atskiras žodis, o galūnė.
  definite-for-general: Visą rūšį ar bendrą sąvoką reiškiantis daiktavardis vartojamas žymimąja forma.
  definite-repeated: Kai daiktavardis žymimasis, taip pat pažymimas ir jį apibūdinantis žodis.
  no-article: Artikelio nereikia, kai daiktavardis reiškia ne konkretų daiktą, o vaidmenį, medžiagą ar rūšį.
  partitive-amount: $1 žymi ne visumą, o neapibrėžtą kiekį.
  article-agrees: Artikelis derinamas su daiktavardžiu.
  adjective-agrees: Apibūdinantis žodis derinamas su tuo žodžiu, kurį apibūdina.
  adjective-ending-after: Būdvardžio galūnė priklauso nuo to, kas eina prieš jį. Čia tai $1.
  adjective-is-verb: Ypatybę reiškiantis žodis pats gali atstoti veiksmažodį, todėl jungties „būti“ nereikia.
  word-agrees-with: Žodis $1 derinamas su $2 ir kinta kartu su juo.
  noun-gender: Žodis $1 – $2, todėl su juo einančius žodžius reikia atitinkamai derinti.
  noun-class-agrees: Daiktavardis $1 priklauso tam tikrai klasei, ir su juo susiję žodžiai gauna tos klasės rodiklį.
  things-plural-as-singular: Kai daugiskaita reiškia ne žmones, o daiktus, derinami žodžiai lieka vienaskaitos.
  plural-form: Kalbama apie daugiau nei vieną, todėl vartojama daugiskaita.
  plural-with: $1 rodo, kad kalbama apie daugiau nei vieną.
  word-never-changes: Taip vartojamas žodis $1 nekinta ir su kitais žodžiais nederinamas.
  doubling: Pakartotas žodis gali rodyti įvairovę ar kartojimąsi, taip pat sustiprinti ar susilpninti reikšmę.
  singular-after-number: Kiekį jau rodo skaitvardis ar kiekio žodis, todėl daiktavardis lieka vienaskaitos.
  number-takes-form: "Su $1 tai, kas skaičiuojama ar matuojama, įgyja šią formą: $2."
  dual-for-two: Lygiai dviem asmenims ar daiktams yra atskira forma, kitokia nei daugiskaita.
  classifier-needed: Ką nors skaičiuojant ar nurodant reikia skaičiavimo žodžio, pavyzdžiui, $1.
  classifier-for-noun: "Kiekviena daiktų rūšis turi savo skaičiavimo žodį: su $2 vartojamas $1."
  preposition-takes-case: "Po $1 daiktavardis ir su juo derinami žodžiai įgyja šią formą: $2."
  postposition-takes-case: "$1 eina po daiktavardžio, kuris įgyja šią formą: $2."
  verb-takes-case: "$1 reikalauja šios formos: $2. Įsiminkite juos kartu."
  subject-case: Veiksnio forma – $1. Iš jos veiksnį atpažinsite bet kurioje sakinio vietoje.
  object-case: "Asmuo ar daiktas, į kurį nukreiptas veiksmas, žymimas šia forma: $1."
  receiver-case: "Tas, kam kas nors duodama, rodoma ar sakoma, žymimas šia forma: $1."
  owner-case: "Tas, kam kas nors priklauso, žymimas šia forma: $1."
  experiencer-case: "Tas, kas jaučia, turi ar kam ko nors reikia, žymimas šia forma: $1."
  complement-case: "Su šiuo veiksmažodžiu tai, kas kuo yra ar tampa, žymima šia forma: $1."
  location-case: "Sakant, kur kas nors yra ar vyksta, vartojama ši forma: $1."
  destination-case: "Sakant, kur link judama, vartojama ši forma: $1."
  source-case: "Sakant, kur kas nors prasideda ar iš kur atsiranda, vartojama ši forma: $1."
  means-case: "Įrankis, transporto priemonė ar tas, su kuo veikiama, žymimi šia forma: $1."
  time-case: "Taip nusakant laiką vartojama ši forma: $1."
  negation-case: "Neigiamajame sakinyje tai, ko nėra ar kas neigiama, žymima šia forma: $1."
  address-form: Kreipiantis į žmogų, jo vardas ar titulas įgyja ypatingą formą.
  specific-object-marked: Papildinys žymimas, kai kalbama apie konkretų dalyką, ir nežymimas, kai tinka bet kuris.
  animate-object: Žmogų ar gyvūną reiškiantis papildinys žymimas kitaip nei reiškiantis daiktą.
  whole-or-partial-object: Papildinio forma rodo, ar veiksmas apima visą objektą, ar yra dalinis arba nebaigtas.
  ergative-doer: Kai toks veiksmažodis reiškia baigtą veiksmą, veikėjas žymimas ypatingu rodikliu.
  topic-marker: $1 žymi sakinio temą. Likusi dalis ką nors apie ją pasako.
  subject-marker: $1 žymi veiksnį – tą, kas veikia, yra ar apibūdinamas.
  object-marker: $1 žymi papildinį – asmenį ar daiktą, į kurį nukreiptas veiksmas.
  receiver-marker: $1 žymi asmenį, kuriam kas nors skiriama ar daroma.
  place-marker: $1 žymi vietą, kurioje kas nors yra.
  action-place-marker: $1 žymi vietą, kurioje vyksta veiksmas, o ne kurioje kas nors tiesiog yra.
  destination-marker: $1 žymi, kur link judama.
  source-marker: $1 žymi, kur kas nors prasideda ar iš kur atsiranda.
  time-marker: $1 žymi laiką, kada kas nors vyksta.
  means-marker: $1 žymi įrankį, transporto priemonę ar būdą.
  position-noun: $1 įvardija padėtį ir kartu su daiktavardžiu tiksliai nusako, kur kas nors yra.
  modifier-linker: $1 susieja apibūdinimą su apibūdinamu žodžiu.
  possession-with: $1 susieja savininką su tuo, kas jam priklauso.
  possessive-ending: Kam daiktas priklauso, rodo jo pavadinimo galūnė.
  possessive-agrees: Savybinis žodis derinamas su turimo daikto pavadinimu.
  own-possessive: Kai savininkas yra to paties sakinio veikėjas, vartojama $1.
  ezafe-link: Prie daiktavardžio pridėtas jungiamasis balsis susieja jį su toliau einančiu apibūdinimu ar savininku.
  construct-state: "Du daiktavardžiai sudaro grandinę: pirma daiktas, paskui savininkas. Artikelį gali turėti tik paskutinis."
  pronoun-in-word: Įvardis čia ne atskiras žodis, o kito žodžio dalis.
  pronoun-repeats-noun: $1 nurodo asmenį ar daiktą, kuris sakinyje įvardytas dar kartą. Šiai konstrukcijai reikia abiejų.
  reflexive-verb: Šia reikšme veiksmažodis vartojamas su $1. Ši dalis nurodo patį veikėją.
  inclusive-we: "Abu žodžiai reiškia „mes“: $1 apima ir klausytoją, o $2 jo neapima."
  verb-agrees: Veiksmažodis derinamas su veiksniu.
  verb-agrees-gender: Ši veiksmažodžio forma rodo ir veiksnio giminę.
  verb-agrees-with-object: Šioje konstrukcijoje veiksmažodis derinamas ne su veikėju, o su veiksmo objektu.
  verb-form-after: "Po $1 vartojama ši veiksmažodžio forma: $2."
  verb-form-before: "Prieš $1 vartojama ši veiksmažodžio forma: $2."
  plain-verb-with: Su $1 vartojama pagrindinė veiksmažodžio forma, prie jos nieko nepridedama.
  one-verb-changes: Asmenį ir laiką rodo tik vienas junginio veiksmažodis. Kito forma nekinta.
  verb-linker: $1 susieja veiksmažodį su žodžiu, nuo kurio jis priklauso.
  auxiliary-forms-tense: "Pagalbinis veiksmažodis $1 su pagrindiniu sudaro šią formą: $2."
  auxiliary-choice: "Kiekvienas veiksmažodis būtajam laikui turi savo pagalbinį: su $1 vartojamas $2."
  helper-carries-tense: Klausiant ir neigiant reikia pagalbinio veiksmažodžio $1. Laiką rodo jis, o ne pagrindinis veiksmažodis.
  negative-verb: "$1 yra neigiamasis veiksmažodis: jis kartu ir atlieka veiksmažodžio darbą, ir neigia."
  negative-in-verb: Neiginys yra paties veiksmažodžio dalis, todėl atskiro žodžio nereikia.
  negative-concord: Vien žodžio $1 neigimui neužtenka. Neiginį turi turėti ir veiksmažodis.
  single-negative: $1 jau daro sakinį neigiamąjį, todėl antro neiginio nereikia.
  split-verb: $1 yra vienas veiksmažodis iš dviejų dalių, kurios sakinyje gali eiti atskirai.
  light-verb: $1 su kitu žodžiu sudaro vieną veiksmažodį. Reikšmę lemia tas kitas žodis.
  compound-verb-nuance: Po kito veiksmažodžio $1 netenka savo reikšmės ir rodo baigtumą, kryptį arba kieno naudai veikiama.
  perfective-for-whole: Ši veiksmažodžio forma rodo veiksmą kaip vieną užbaigtą visumą.
  imperfective-for-ongoing: Ši veiksmažodžio forma rodo trunkantį ar kartojamą veiksmą ir nieko nesako apie jo pabaigą.
  perfect-for-result: Ši forma rodo tai, kas jau įvyko ir tebėra svarbu dabar.
  present-for-habit: Ši veiksmažodžio forma rodo, kas vyksta nuolat ar yra bendra tiesa.
  present-for-future: Esamasis laikas gali reikšti ateitį, kai laikas aiškus iš kitų sakinio žodžių.
  present-for-continuing: Tai, kas prasidėjo anksčiau ir tebevyksta, reiškiama esamuoju laiku.
  perfect-for-continuing: Tai, kas prasidėjo anksčiau ir tebevyksta, reiškiama atliktiniu, o ne esamuoju laiku.
  tense-matches-time: Veiksmažodžio laikas turi atitikti laiką, kurį rodo kiti sakinio žodžiai.
  new-situation: "$1 rodo, kad padėtis pasikeitė: dabar yra kitaip nei anksčiau."
  lasting-state: $1 rodo būseną, kuri tęsiasi pasibaigus ją sukėlusiam veiksmui.
  subjunctive-for-unreal: Kai kalbama ne apie faktą, o apie norą, abejonę ar įsivaizduojamą dalyką, vartojama ypatinga veiksmažodžio forma.
  hearsay-form: Ši veiksmažodžio forma rodo, kad kalbėtojas pats to nematė, o išgirdo arba numanė.
  linking-verb-form: Forma $1 susieja šį veiksmą su kitu veiksmažodžiu, kuris rodo abiejų laiką.
  motion-verb-kind: Judėjimo veiksmažodis priklauso nuo to, kaip keliaujama arba ar vykstama kartą, ar nuolat. Čia reikia $1.
  actor-voice: Ši veiksmažodžio forma sakinio centru padaro veikėją.
  object-voice: Ši veiksmažodžio forma sakinio centru padaro veiksmo objektą.
  transitive-pair: $1 sakoma, kai kas nors vyksta savaime, o $2 – kai tai kas nors sukelia.
  be-for-identity: $1 susieja asmenį ar daiktą su tuo, kas jis yra.
  be-for-state: $1 nusako asmens ar daikto būseną arba vietą, o ne tai, kas jis yra.
  animate-or-thing: Apie gyvas būtybes sakoma $1, o apie daiktus – $2.
  vowel-harmony: Galūnės ar dalelytės balsis prisitaiko prie ankstesnių balsių.
  form-by-next-sound: Forma $1 pasirenkama pagal pirmąjį tolesnio žodžio garsą.
  form-by-previous-sound: Forma $1 pasirenkama pagal paskutinį prieš ją einantį garsą.
  stem-changes: Kinta ne tik žodžio $1 galūnė, bet ir kamienas, todėl jo formas įsiminkite atskirai.
  contraction: Atsidūrę greta, $1 ir $2 susilieja į vieną žodį.
  polite-you: $1 vartojama kreipiantis pagarbiai, pavyzdžiui, į nepažįstamą ar vyresnį žmogų.
  polite-ending: $1 rodo mandagumą klausytojui, bet reikšmės nekeičia.
  honorific-form: $1 rodo pagarbą tam, apie kurį kalbama. Apie save taip nesakoma.
  humble-form: Sakant $1 kukliai kalbama apie save ar saviškius ir taip pagerbiamas kitas žmogus.
  kin-term-as-pronoun: Žmonės vadinami žodžiu, atitinkančiu jų amžių ir tarpusavio ryšį. Čia tai $1.
  subject-in-verb: Asmenį jau rodo veiksmažodžio forma, todėl įvardis būtinas tik norint jį pabrėžti.
  left-unsaid: Tai, kas aišku iš situacijos, praleidžiama.
  no-verb-be: Jungties „būti“ čia nereikia. Pakanka abi dalis pasakyti greta.
  time-from-context: Veiksmažodis laikais nekaitomas. Kada vyksta veiksmas, rodo laiko žodžiai arba situacija.
  impersonal-no-subject: Šis sakinys nusako padėtį, kurioje nėra veikėjo, todėl neturi veiksnio.
  no-linker-needed: Sakinio dėmenys tiesiog eina greta. Jų ryšį rodo tvarka ir prasmė.
  verb-singular-before-subject: Prieš veiksnį einantis veiksmažodis lieka vienaskaitos, kad ir kiek būtų veikėjų. Derinama tik giminė.
  number-opposite-gender: Skaitvardžiai nuo trijų iki dešimties su vyriškosios giminės daiktavardžiu gauna moteriškąją galūnę, o su moteriškosios jos netenka.
  subjunctive-for-future: Po $1 būsimas įvykis reiškiamas konjunktyvu, o ne paprastu esamuoju ar būsimuoju laiku.
  form-of-word: "Šiuo atveju vartojama atskira žodžio $1 forma: $2."
  person-ending-on: Čia asmenį rodanti galūnė pridedama prie $1.
  subject-as-owner: Tokiame sakinyje veiksnys žymimas kaip savininkas, o veiksmažodis gauna atitinkamą savybinę galūnę.
  neutral-degree-word: Vienas būdvardis skambėtų kaip lyginimas. Su $1 tai paprastas teiginys, ir šis žodis nebūtinai reiškia „labai“.
  sums-up-before-verb: $1 apibendrina visus anksčiau įvardytus žmones, daiktus ar atvejus ir eina prieš veiksmažodį.
  result-reachable: Tarp veiksmo ir jo rezultato įterptas $1 rodo, ar tą rezultatą įmanoma pasiekti.
  word-needed: Šiai konstrukcijai būtinai reikia $1.
  word-not-needed: Viską jau pasako kiti žodžiai, todėl $1 čia nereikia.
  fixed-pair: "$1 ir $2 sudaro porą: pavartojus vieną, reikia ir kito."
  fixed-expression: $1 yra pastovus pasakymas. Įsiminkite jį visą, nekeisdami žodžių ar jų tvarkos.
  verb-takes-preposition: Prie $1 papildinys jungiamas žodžiu $2. Įsiminkite juos kartu.
  verb-takes-direct-object: Prie $1 papildinys jungiamas tiesiogiai, be jokio tarnybinio žodžio.
  word-for-this-sense: Šiai reikšmei reikia $1. Panašus $2 vartojamas kitais atvejais.
  form-needed: "Šiai konstrukcijai reikia tokios formos: $1."
  form-matches-speaker: Šis žodis priklauso nuo to, kas kalba, pavyzdžiui, vyras ar moteris.
  form-matches-listener: "Forma turi tikti tam, į ką kreipiamasi: svarbu lytis, skaičius ir tai, kiek artimai esate pažįstami."
  negation-with: Tokiame sakinyje neigimą rodo $1.
  negation-around-verb: "Neiginį sudaro dvi dalys: $1 eina prieš veiksmažodį, o $2 – po jo."
  question-with: Pridėjus $1, teiginys virsta klausimu, į kurį atsakoma „taip“ arba „ne“.
  question-by-intonation: Klausimo žodžių tvarka gali būti tokia pat kaip teiginio. Jį rodo tik intonacija ar klaustukas.
  question-by-alternatives: Klausiama greta pasakant teigiamą ir neigiamą formą, pavyzdžiui, $1.
  have-with: "$1 reiškia turėjimą: savininkas yra veiksnys, o turimas daiktas – papildinys."
  have-as-existence: Turėjimas reiškiamas sakant, kad daiktas yra pas savininką ar jam. Tam vartojama $1.
  existence-with: $1 reiškia, kad kas nors egzistuoja ar kur nors yra.
  absence-with: $1 reiškia, kad ko nors nėra arba kad kas nors to neturi.
  like-with: Su $1 veiksnys yra tas, kas mėgsta, o papildinys – tai, kas mėgstama.
  liked-thing-is-subject: Su $1 veiksnys yra tai, kas patinka ar ko norima, o ne tai jaučiantis asmuo.
  want-with: $1 rodo, ką kas nors nori turėti ar daryti.
  command-form: Sakant, ką daryti, vartojama liepiamoji nuosaka. Klausytojo įvardyti nebūtina.
  negative-command-with: Liepiant ko nors nedaryti vartojama $1.
  suggestion-with: Sakant $1 siūloma ką nors daryti kartu.
  ability-with: $1 rodo, kad kas nors geba ar gali ką nors daryti.
  skill-or-possibility: $1 sakoma apie išmoktą gebėjimą, o $2 – apie tai, ką leidžia aplinkybės.
  past-with: $1 rodo, kad veiksmas jau įvyko.
  past-negation-with: Sakant, kad kas nors neįvyko, vartojama $1.
  future-with: $1 rodo, kad veiksmas dar tik įvyks.
  plan-with: $1 rodo, kad veiksmą ketinama atlikti.
  progressive-with: $1 rodo, kad kalbamuoju metu veiksmas tebevyksta.
  simple-form-for-progress: Įprasta veiksmažodžio forma tinka ir tuo metu vykstančiam veiksmui. Tai gali patikslinti laiko žodis.
  adverb-with: $1 paverčia ypatybę veiksmo būdu.
  comparative-with: $1 rodo, kad vienas dalykas turi ypatybės daugiau už kitą.
  than-with: $1 žymi tai, su kuo lyginama.
  superlative-with: $1 išskiria tą, kuris turi daugiausia ypatybės.
  equality-with: $1 rodo, kad du asmenys ar daiktai turi ypatybės po lygiai.
  necessity-with: $1 rodo, kad ką nors būtina padaryti.
  advice-with: $1 pateikia veiksmą kaip patarimą, o ne kaip pareigą.
  reason-with: $1 žymi priežastį. Kita sakinio dalis pasako, ką ji paaiškina.
  contrast-with: $1 jungia dvi mintis, kai antroji prieštarauja tam, ko leidžia tikėtis pirmoji.
  consequence-with: $1 veda nuo fakto prie jo pasekmės.
  request-with: $1 paverčia liepimą mandagiu prašymu.
  experience-with: $1 vartojama kalbant apie tai, ar kas nors bent kartą gyvenime yra buvę.
  already-with: $1 rodo, kad kas nors jau įvyko, galbūt anksčiau, nei tikėtasi.
  still-with: $1 rodo, kad padėtis tebėra tokia pati.
  not-yet-with: $1 vartojama, kai kas nors dar neįvyko, bet to tebelaukiama.
  that-clause-with: $1 paverčia visą teiginį tuo, kas sakoma, manoma ar žinoma.
  when-with: $1 rodo, kad vienas įvykis nusako kito laiką.
  relative-with: $1 prijungia pažyminio sakinį prie daiktavardžio ir padeda nurodyti, apie kurį kalbama.
  relative-word-form: Jungiamasis įvardis derinamas su apibūdinamu daiktavardžiu, bet jo linksnį lemia vaidmuo šalutiniame sakinyje.
  relative-by-verb-form: Su veiksmažodžio forma $1 visas sakinys gali apibūdinti daiktavardį be jungiamojo įvardžio.
  relative-correlative: $1 pradeda pažyminio sakinį, o pagrindiniame sakinyje jį atliepia $2.
  condition-with: $1 žymi realią sąlygą. Kitas dėmuo nusako rezultatą.
  unless-with: $1 žymi vienintelį atvejį, kai pagrindinis teiginys negaliotų.
  as-long-as-with: $1 rodo, kad vienas dalykas galioja tol, kol galioja kitas.
  background-and-event: $1 rodo, kas vyko, o $2 – kas tuo metu atsitiko.
  before-with: "$1 žymi vėlesnį veiksmą: pagrindinis įvykis būna prieš jį."
  after-with: $1 žymi veiksmą, kuris baigiamas pirmas. Pagrindinis įvykis būna po jo.
  purpose-with: $1 žymi veiksmo tikslą – tai, ką tikimasi pasiekti.
  purpose-for-other-with: "$1 žymi tikslą, turintį savo veiksnį: vienas veikia tam, kad galėtų įvykti kas nors kita."
  reported-tense-shifts: Perteikiant anksčiau pasakytus žodžius, veiksmažodžio laikas pasislenka žingsniu į praeitį.
  reported-tense-stays: Perteikiami žodžiai išlaiko tą laiką, kurį vartojo pats kalbėtojas.
  indirect-question-with: $1 žymi klausimą, įterptą į kitą sakinį.
  indirect-question-order: Netiesioginio klausimo žodžių tvarka tokia kaip šalutinio sakinio, o ne kaip tiesioginio klausimo.
  ask-someone-with: $1 žymi veiksmą, kurį atlikti prašoma ar liepiama kitam.
  duration-with: $1 žymi, kiek laiko kas nors trunka.
  since-with: $1 žymi laiką nuo ko nors pradžios iki dabar.
  past-habit-with: $1 rodo, kas nuolat vykdavo praeityje ir galbūt nebevyksta.
  start-stop-with: $1 rodo, kad veiksmas prasideda, tęsiasi ar baigiasi.
  become-with: $1 rodo perėjimą į naują būseną.
  passive-with: Su $1 kalbama apie tai, kas daroma asmeniui ar daiktui. Veikėjo galima neįvardyti.
  agent-with: $1 žymi veikėją, kai sakinio tema yra veiksmo objektas.
  people-in-general-with: $1 rodo, ką žmonės daro apskritai, nieko konkrečiai neįvardijant.
  possibility-with: $1 pateikia dalyką kaip galimą, bet ne tikrą.
  deduction-with: $1 žymi išvadą, kurią kalbėtojas daro iš požymių.
  seeming-with: $1 perteikia įspūdį, bet neteigia, kad tai faktas.
  too-much-with: $1 rodo, kad ko nors yra daugiau, nei reikia.
  enough-with: $1 rodo, kad ko nors yra tiek, kiek reikia.
  although-with: $1 žymi pripažįstamą faktą, nepaisant kurio pagrindinis teiginys galioja.
  unreal-condition-with: $1 žymi tik įsivaizduojamą, tikrovės neatitinkančią sąlygą.
  unreal-result-with: $1 rodo, kas būtų, jei aplinkybės būtų kitokios.
  past-form-for-unreal: Būtojo laiko forma čia rodo ne praeitį, o nerealumą.
  wish-with: $1 reiškia norą, kad būtų kitaip, nei yra.
  unreal-past-with: Su $1 įsivaizduojama praeitis, kurios nebuvo ir kurios nebepakeisi.
  should-have-with: $1 rodo, kaip būtų derėję pasielgti, ir leidžia suprasti, kad nutiko kitaip.
  have-done-with: $1 rodo, kad veikėjas darbu pasirūpina, o atlieka jį kas nors kitas.
  causative-with: $1 rodo, kad vienas asmuo ar dalykas verčia veikti kitą.
  permission-with: $1 rodo, kad kam nors leidžiama ką nors daryti.
  degree-result-with: $1 susieja didelį ko nors laipsnį su jo pasekme.
  the-more-with: $1 žymi vieną pokytį, o $2 – kitą, vykstantį kartu su juo.
  in-step-with: $1 rodo, kad vienas dalykas kinta kartu su kitu.
  earlier-past-with: $1 rodo, kad tai jau buvo įvykę iki kito praeities momento.
  as-soon-as-with: $1 rodo, kad vienas įvykis eina iškart po kito.
  until-with: $1 žymi ribą, iki kurios kas nors tęsiasi.
  empty-negative: Su $1 veiksmažodis gauna neiginį, kuris yra konstrukcijos dalis ir nieko neneigia.
  not-only-with: $1 rodo, kad pirmasis dalykas – dar ne viskas, o $2 prideda kitą.
  either-or-with: $1 pateikia galimybes, iš kurių galioja viena.
  neither-nor-with: Su $1 viena po kitos atmetamos visos įvardytos galimybės.
  whose-with: Su $1 asmuo ar daiktas apibūdinamas pagal tai, kas jam priklauso.
  where-clause-with: Su $1 vieta apibūdinama pagal tai, kas joje vyksta.
  extra-information: Ši dalis tik priduria papildomą faktą. Apie ką kalbama, aišku ir be jos.
  instead-with: $1 žymi tai, ko atsisakoma pasirinkus ką kita.
  without-doing-with: $1 žymi veiksmą, kuris neatliekamas, nors pagrindinis veiksmas vyksta.
  preference-with: $1 sugretina dvi galimybes ir rodo, kuriai teikiama pirmenybė.
  hearsay-with: $1 perteikia, kas sakoma ar manoma, bet netvirtina, kad tai tiesa.
  demand-takes-form: "Tai, kas patariama ar ko reikalaujama, dar nėra faktas, todėl vartojama ši veiksmažodžio forma: $1."
  whereas-with: $1 sugretina du faktus ir parodo, kuo jie skiriasi.
  despite-with: $1 žymi kliūtį, kuri nepakeičia rezultato.
  even-if-with: $1 žymi įsivaizduojamą atvejį ir rodo, kad rezultatas liktų toks pat.
  single-out-with: "$1 išskiria vieną sakinio dalį: kaip tik tai, o ne kas kita."
  lead-up-with: Dalis su $1 sužadina lūkestį, o likęs sakinys pasako tai, kas svarbiausia.
  no-matter-with: "$1 rodo, kad laipsnis ar pasirinkimas nesvarbus: rezultatas visada toks pat."
  whether-or-not-with: $1 apima abi galimybes ir rodo, kad nė viena nekeičia rezultato.
  mixed-condition: Sąlyga nusako kitokią praeitį, o rezultatas – kaip tada būtų dabar.
  past-deduction-with: Su $1 iš to, kas žinoma dabar, sprendžiama, kas greičiausiai įvyko anksčiau.
  accompanying-with: $1 žymi veiksmą ar būseną, kurie lydi pagrindinį veiksmą.
  shared-subject: Ši trumpa konstrukcija savo veiksnio neturi. Jos veikėjas tas pats kaip ir pagrindinio veiksmažodžio.
  action-as-noun-with: $1 pateikia veiksmą kaip daiktavardį, todėl jis gali būti veiksnys ar papildinys.
  formal-link-with: $1 – oficialus būdas nurodyti teiginio pagrindą ar dalyką, su kuriuo jis susijęs.
  tendency-with: $1 rodo, kad kas nors vyksta dažnai, bet nebūtinai visada.
  partial-denial-with: $1 paneigia tik teiginio dalį ar vieną jo prasmę. Visa kita gali būti tiesa.
  provided-with: "$1 iškelia reikalavimą: susitarimas galioja tik jį įvykdžius."
  in-case-with: $1 žymi tai, kas gali nutikti ir kam verta pasiruošti.
  otherwise-with: Po $1 pasakoma, kas nutiks, jei nebus padaryta tai, kas ką tik paminėta.
  only-after-with: $1 pabrėžia, kad kas nors įvyksta būtent tada, o ne anksčiau.
  as-if-with: Su $1 padėtis lyginama su tik įsivaizduojama.
  just-as-with: "$1 sugretina du atvejus: kas tinka vienam, tinka ir kitam."
  let-alone-with: "$1 susieja du atvejus: jei abejotinas net vienas, apie kitą negali būti nė kalbos."
  far-from-with: $1 atmeta apibūdinimą ir leidžia suprasti, kad yra veikiau priešingai.
  not-so-much-with: $1 sugretina du apibūdinimus ir teikia pirmenybę tikslesniam.
  double-negative: Du neiginiai čia panaikina vienas kitą, todėl išeina atsargus arba pabrėžtinas teigimas.
  understatement-with: $1 skamba santūriai, bet klausytojas turi suprasti kur kas daugiau.
  rhetorical-question: Į šį klausimą atsakymo nelaukiama. Juo leidžiama suprasti, kad atsakymas akivaizdus.
  parallel-halves: Abi sakinio pusės sudarytos vienodai, todėl išryškėja besiskiriantys žodžiai.
  formal-duty-with: Oficialiuose tekstuose $1 nustato, ką kas nors privalo daryti.
  formal-right-with: Oficialiuose tekstuose $1 nurodo, ką kas nors turi teisę daryti.
  remote-condition-with: $1 oficialiai numato mažai tikėtiną, bet galimą atvejį.
  extent-with: Su $1 kalbama ne apie tai, ar kas nors tiesa, o apie tai, kokiu mastu.
  deny-inference-with: $1 neneigia fakto, bet atmeta išvadą, kurią iš jo būtų galima padaryti.
  soften-with: $1 sušvelnina teiginį ir palieka vietos pašnekovo nuomonei.
  tactful-refusal-with: Su $1 atsisakymas skamba kaip apgailestavimas ar aplinkybių padarinys, o ne nenoras.
  literary-form: $1 būdinga oficialiai ar knyginei kalbai. Kasdien sakoma paprasčiau.
  foreshadow-with: Su $1 iš praeities momento žvelgiama į tai, kas dar turėjo įvykti.
  nested-clauses: Vienas sakinys įterptas į kitą. Kiekvienas išlaiko savo tvarką ir yra vientisa didesniojo dalis.
  were-it-not-with: Su $1 įsivaizduojama, kad vieno dalyko nėra, ir taip parodoma, kad viską lėmė būtent jis.
  on-the-verge-with: $1 žymi akimirką prieš pat kam nors įvykstant.
  nearly-with: $1 rodo, kad kas nors vos neįvyko.
  repeat-left-out: Žodžiai, kurie tik kartotųsi, praleidžiami. Klausytojas juos numano iš kitos sakinio pusės.
  stand-in-word: $1 atstoja jau pasakytus žodžius, todėl jų nereikia kartoti.
  former-latter-with: $1 nurodo pirmąjį iš dviejų paminėtų dalykų, o $2 – antrąjį.
  respectively-with: "$1 iš eilės susieja du sąrašus: pirmą narį su pirmu, antrą – su antru."
  concede-return-with: $1 žymi tai, kas pripažįstama, o $2 grąžina prie to, ką kalbėtojas iš tiesų nori pasakyti.
  all-the-more-with: $1 rodo, kad dėl tam tikros priežasties kas nors yra dar stipriau, nei būtų be jos.
  verb-after-clitics: Pirma savo nustatytą vietą užima trumpi nekirčiuoti žodeliai, o veiksmažodis eina po jų.
  verb-partner-position: Su veiksmažodžiu visumą sudarantis priešdėlis ar žodis paprastai eina prieš pat jį. Neigiant, pabrėžiant kitą žodį ar liepiant jis nukeliamas už veiksmažodžio.
  verb-marks-definite-object: "Veiksmažodis turi dvejopas galūnes: vienos vartojamos su apibrėžtu papildiniu, kitos – su bet kokiu kitu arba be papildinio."
