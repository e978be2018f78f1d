labels:
  DEFINITE: määräinen
  INDEFINITE: epämääräinen
  SINGULAR: yksikkö
  PLURAL: monikko
  DUAL: kaksikko
  MASCULINE: maskuliini
  FEMININE: feminiini
  NEUTER: neutri
  COMMON_GENDER: yhteissuku
  ANIMATE: elollinen
  INANIMATE: eloton
  NOUN_CLASS: nominiluokka
  CLASSIFIER: luokittelusana
  FIRST_PERSON: 1. persoona
  SECOND_PERSON: 2. persoona
  THIRD_PERSON: 3. persoona
  INCLUSIVE: kuulija mukana
  EXCLUSIVE: ilman kuulijaa
  SUBJECT: subjekti
  OBJECT: objekti
  TOPIC: aihe
  FOCUS: fokus
  EMPHASIS: korostus
  CONTRAST: vastakohta
  NOMINATIVE: nominatiivi
  ACCUSATIVE: akkusatiivi
  GENITIVE: genetiivi
  DATIVE: datiivi
  INSTRUMENTAL: instrumentaali
  LOCATIVE: lokatiivi
  PREPOSITIONAL: prepositionaali
  ABLATIVE: ablatiivi
  VOCATIVE: puhuttelumuoto
  PARTITIVE: partitiivi
  ERGATIVE: tekijän muoto
  OBLIQUE: obliikvi
  COMITATIVE: jonkun kanssa
  ABESSIVE: ilman jotakin
  INESSIVE: inessiivi
  ELATIVE: elatiivi
  ILLATIVE: illatiivi
  ADESSIVE: adessiivi
  ALLATIVE: allatiivi
  SUPERESSIVE: jonkin päällä
  SUBLATIVE: jonkin päälle
  DELATIVE: päältä, jostakin
  ESSIVE: essiivi
  TRANSLATIVE: translatiivi
  TERMINATIVE: johonkin asti
  POSSESSIVE: omistusmuoto
  CONSTRUCT: substantiivin liitosmuoto
  EZAFE: sidevokaali
  PRESENT: preesens
  PAST: mennyt aika
  FUTURE: futuuri
  PERFECT: perfekti
  PAST_PERFECT: pluskvamperfekti
  IMPERFECT: jatkuva mennyt
  AORIST: päättynyt mennyt
  PROGRESSIVE: kestomuoto
  HABITUAL: toistuva tapa
  PERFECTIVE: loppuun saatettu
  IMPERFECTIVE: jatkuva tai toistuva
  EXPERIENTIAL: aiempi kokemus
  RESULTATIVE: tulos
  DURATIVE: jatkuva tila
  CHANGE_OF_STATE: uusi tilanne
  DIRECTIONAL: suunta
  INDICATIVE: indikatiivi
  SUBJUNCTIVE: subjunktiivi
  CONDITIONAL: konditionaali
  IMPERATIVE: käskymuoto
  JUSSIVE: jussiivi
  OPTATIVE: toivomusmuoto
  VOLITIONAL: aikomus
  NECESSITATIVE: välttämättömyys
  POTENTIAL: kyky
  EVIDENTIAL: kuultu tai päätelty
  PRESUMPTIVE: oletus
  INFINITIVE: infinitiivi
  SUPINE: supiini
  STEM: vartalo
  PARTICIPLE: partisiippi
  GERUND: gerundi
  CONVERB: verbin sidemuoto
  VERBAL_NOUN: teonnimi
  ATTRIBUTIVE: määritemuoto
  ADVERBIAL: adverbimuoto
  PASSIVE: passiivi
  CAUSATIVE: teettomuoto
  REFLEXIVE: refleksiivi
  RECIPROCAL: toinen toistaan
  APPLICATIVE: jonkun hyväksi
  ACTOR_VOICE: tekijä keskiössä
  OBJECT_VOICE: kohde keskiössä
  LOCATIVE_VOICE: päämäärä keskiössä
  COMPARATIVE: komparatiivi
  SUPERLATIVE: superlatiivi
  FAMILIAR: tuttavallinen
  POLITE: kohtelias
  HONORIFIC: kunnioittava
  HUMBLE: nöyrä
  SOFTENER: pehmentävä sana
  QUESTION: kysymys
  RELATIVE: joka, mikä
  LINKER: sidesana
  QUOTATIVE: lainauksen merkki
  NOMINALIZER: tekee substantiivin
  NEGATIVE: kielto
  AUXILIARY: apuverbi
  COPULA: olla-verbi
  PLACEHOLDER: muodollinen jäsen
  IMPERSONAL: persoonaton
  PARTICLE: partikkeli
  PART: toinen osa

notes:
  subject-first: Subjekti aloittaa yleensä lauseen, joten kuulija tietää heti, kenestä tai mistä on kyse.
  subject-before-verb: "Subjekti tulee ennen verbiä: ensin kuka tai mikä, sitten mitä tekee."
  subject-after-verb-second: Kun lause alkaa jollakin muulla, verbi pysyy toisella paikalla ja subjekti siirtyy sen jälkeen.
  subject-after-verb: Verbi sanotaan ensin, ja sen jälkeen subjekti kertoo, kenestä tai mistä on kyse.
  subject-after-verb-in-question: Kysymyksessä subjekti siirtyy verbin jälkeen tai apuverbin jälkeen, jos sellainen on.
  subject-before-complement: Nimeä ensin henkilö tai asia ja kerro sitten, mikä tai millainen se on.
  subject-after-complement: Kuvaus tulee ensin ja kuvattava henkilö tai asia sen jälkeen.
  new-subject-last: Subjekti, joka on kuulijalle uutta tietoa, säästetään loppuun.
  existing-thing-after-verb: Kun kerrot, että jossakin on jotakin, sano ensin verbi ja nimeä asia vasta sitten.
  placeholder-subject: $1 täyttää subjektin paikan verbin vieressä mutta ei itse viittaa mihinkään.
  verb-after-subject: "Verbi seuraa subjektia: ensin kuka tai mikä, sitten mitä tekee tai on."
  verb-second: Päälauseessa verbi on toisella paikalla, alkoipa lause millä tahansa.
  verb-last: Verbi päättää lauseen. Kuka, mitä, missä ja milloin kerrotaan ennen sitä.
  verb-last-after: Sanan $1 jälkeen verbi jää lauseen loppuun.
  verb-last-in-subclause: Sivulauseessa verbi siirtyy loppuun.
  verb-first: "Verbi aloittaa yleensä lauseen: ensin mitä tapahtuu, sitten ketä se koskee."
  verb-first-no-subject: Subjektia ei tässä sanota, joten lause voi alkaa suoraan verbillä.
  verb-first-after-clause: Alussa oleva sivulause täyttää ensimmäisen paikan, joten päälauseen verbi tulee heti sen jälkeen.
  verb-first-in-question: Verbillä alkava lause on kysymys, johon voi vastata kyllä tai ei.
  verb-first-in-command: Käsky alkaa verbillä, joten kuulija tietää heti, mitä pitää tehdä.
  verb-after-question-word: Kysymysilmaus tulee ensin ja verbi heti sen jälkeen.
  verb-after-opener: Lauseen alku antaa lähtökohdan, ja verbi kertoo sen jälkeen, mitä tapahtuu.
  verb-after-linker: Sidesana aloittaa lauseen, ja verbi seuraa kuten tavallisessa väitelauseessa.
  verb-before-object: Verbi tulee ensin ja sen merkitystä täydentävät sanat sen jälkeen.
  verb-after-object: Verbin merkitystä täydentävät sanat tulevat ensin ja verbi niiden jälkeen.
  verb-before-clause: Verbi tulee ensin ja johdattaa lauseeseen, joka täydentää ajatuksen.
  verb-before-new-subject: Kun lause esittelee uuden henkilön tai asian, verbi tulee ensin ja johdattaa siihen.
  verb-before-subject-after: Kun lauseen alussa on $1, verbi siirtyy subjektin edelle.
  verb-first-in-condition: Alussa oleva verbi tekee lauseesta ehdon, eikä sidesanaa tarvita.
  verb-after-experiencer: Ensin tulee se, joka tuntee, tarvitsee tai omistaa jotakin, sitten verbi.
  second-verb-last: Vain verbin ensimmäinen osa on alkupuolella. Muut osat menevät lauseen loppuun.
  second-verb-follows: Ensimmäinen verbi tulee edellä ja sen merkitystä täydentävä osa jäljessä.
  helper-before-verb: Apuverbi tulee ennen verbiä, joka nimeää tekemisen.
  helper-after-verb: Tekeminen nimetään ensin. Apuverbi seuraa ja ilmaisee ajan, kyvyn, tarpeen tai asenteen.
  main-verb-before-helper: Tekemisen nimeävä verbi tulee ennen apuverbiä.
  verbs-together: Verbin osat ovat vierekkäin ja toimivat yhtenä kokonaisuutena.
  verbs-in-time-order: "Peräkkäiset verbit ovat tapahtumajärjestyksessä: ensin tapahtuva sanotaan ensin."
  result-after-verb: Tekeminen tulee ensin ja sen tulosta tai suuntaa ilmaiseva sana sen jälkeen.
  object-after-verb: "Objekti seuraa verbiä: ensin tekeminen, sitten sen kohde."
  object-before-verb: "Objekti tulee ennen verbiä: ensin kohde, sitten tekeminen."
  object-between-verbs: Verbin kaksi osaa muodostavat kehyksen, jonka sisään objekti sijoittuu.
  object-after-subject: Tekijä mainitaan yleensä ennen tekemisen kohdetta.
  object-after-receiver: Kerro ensin, kuka saa, ja sitten, mitä hän saa.
  object-before-receiver: Nimeä ensin annettava asia ja sitten se, kenelle tai mihin se menee.
  object-before-verb-with: $1 tuo objektin verbin eteen, ja verbi kertoo sitten, mitä sille tehdään.
  receiver-before-object: Vastaanottaja mainitaan ennen sitä, mitä annetaan, näytetään tai kerrotaan.
  receiver-after-object: Nimeä ensin asia ja sitten henkilö, jolle se menee.
  receiver-after-verb: Henkilö, jolle tekeminen suunnataan, tulee verbin jälkeen.
  receiver-before-verb: Henkilö, jolle tekeminen suunnataan, mainitaan ennen verbiä.
  pronoun-before-verb: Lyhyt, painoton pronomini tulee verbin eteen silloinkin, kun substantiivi tulisi sen jälkeen.
  pronoun-attached-after-verb: Tässä verbimuodossa lyhyt pronomini tulee verbin perään ja liittyy siihen.
  pronoun-early: Lyhyt pronomini viittaa tuttuun asiaan, joten se tulee varhain, ennen uutta tietoa.
  clitic-second: Lyhyet, painottomat sanat eivät voi aloittaa lausetta. Ne tulevat heti ensimmäisen sanan tai lausekkeen jälkeen.
  clitic-cluster: Lyhyet, painottomat sanat nojaavat edeltävään sanaan ja asettuvat kiinteään järjestykseen.
  complement-after-verb: Verbin jälkeen kerrotaan, mitä joku tai jokin on tai millaiseksi se tulee.
  complement-before-verb: Ennen verbiä kerrotaan, mitä joku tai jokin on tai millaiseksi se tulee.
  complement-after-subject: Kuvaus tulee kuvattavan henkilön tai asian jälkeen.
  complement-first: Kuvaus aloittaa lauseen, koska se on puhujan tärkein viesti.
  complement-after-object: Nimeä ensin objekti ja kerro sitten, mikä se on, millaiseksi se tulee tai millä nimellä sitä kutsutaan.
  topic-first: Lause nimeää ensin aiheensa ja kertoo sitten siitä jotakin.
  topic-before-comment: Aihe tulee ennen sitä, mitä siitä sanotaan, vaikka muut sanat pohjustaisivat ensin tilannetta.
  subject-after-topic: Aihe antaa kehyksen, ja subjekti kertoo sitten, kuka tai mikä siinä on olennainen.
  focus-before-verb: Uusi tai tärkein tieto sijoittuu juuri verbin eteen.
  verb-after-focus: Verbi tulee heti pääpainon saavien sanojen jälkeen.
  focus-last: Tuttu tieto tulee alkuun, ja uusi tai tärkeä osa säästetään loppuun.
  emphasis-first: Alkuun siirretty ilmaus korostuu tai asettuu vastakkain jonkin muun kanssa.
  experiencer-first: Se, joka tuntee, tarvitsee tai omistaa jotakin, tulee ensin, vaikka ei olekaan lauseen subjekti.
  experiencer-before-verb: Henkilö mainitaan ennen sanaa, joka kertoo, mitä hän tuntee, tarvitsee tai omistaa.
  experiencer-after-verb: Ensin tulee tunne, tarve tai tila, sitten henkilö, jota se koskee.
  thing-after-experiencer: Henkilö mainitaan ensin ja sitten se, mitä hänellä on, mistä hän pitää tai mitä hän tarvitsee.
  doer-after-verb: Tekijä tulee verbin jälkeen silloinkin, kun lause kertoo jostakin muusta.
  doer-before-verb: Tekijä tulee ennen verbiä, vaikka ei olekaan lauseen subjekti.
  time-first: Ajanilmaus voi aloittaa lauseen ja antaa taustan kaikelle, mitä seuraa.
  time-before-verb: Kerro ensin aika ja sitten, mitä tapahtuu tai miten asiat ovat.
  time-after-verb: Aika tulee verbin jälkeen, ellei sitä siirretä alkuun taustaksi.
  time-after-subject: Aika tulee varhain, heti sen henkilön tai asian jälkeen, josta lause kertoo.
  time-before-place: Kun molemmat mainitaan, aika tulee yleensä ennen paikkaa.
  frequency-before-verb: Lyhyet sanat, jotka kertovat, kuinka usein jotakin tapahtuu tai onko se jo tapahtunut, tulevat ennen pääverbiä.
  frequency-after-verb: Lyhyet sanat, jotka kertovat, kuinka usein jotakin tapahtuu tai onko se jo tapahtunut, seuraavat aikamuodossa taipuvaa verbiä.
  duration-after-verb: Tekemisen kesto tai kertojen määrä sanotaan verbin jälkeen.
  place-first: Paikka voi aloittaa lauseen ja antaa taustan sille, mitä siellä on tai tapahtuu.
  place-after-verb: Verbi tulee ensin, ja paikka kertoo sen jälkeen, missä, mihin tai mistä.
  place-before-verb: Missä, mihin tai mistä sanotaan ennen verbiä.
  place-before-time: "Paikka tulee yleensä ennen aikaa: ensin missä, sitten milloin."
  place-after-subject: Nimeä ensin henkilö tai asia ja kerro sitten paikka.
  destination-after-verb: Paikka, johon joku tai jokin päätyy, tulee verbin jälkeen tekemisen tuloksena.
  manner-after-verb: Nimeä ensin tekeminen ja lisää sitten, miten, miksi, kuinka paljon tai kenen kanssa.
  manner-before-verb: Miten, miksi, kuinka paljon tai kenen kanssa sanotaan ennen verbiä.
  manner-after-object: Verbi ja sen objekti pysyvät yhdessä, ja olosuhteet kerrotaan niiden jälkeen.
  manner-after-subject: Kun verbi jää pois, tapaa ilmaisevat sanat tulevat suoraan subjektin jälkeen.
  manner-first: Syy tai olosuhde voi aloittaa lauseen ja antaa taustan sille, mitä seuraa.
  detail-before-description: Sanat, jotka kertovat ominaisuuden asteen tai rajaavat sitä, tulevat sen eteen.
  detail-after-description: Sano ensin ominaisuus ja sitten sanat, jotka kertovat sen asteen tai rajaavat sitä.
  detail-between-verbs: Tekemisen yksityiskohdat sijoittuvat verbin kahden osan väliin.
  coverb-before-verb: Ilmaus, jossa on $1, pohjustaa asiaa, joten se tulee ennen varsinaista tekemistä tai kuvausta.
  standard-before-adjective: Nimeä ensin vertailukohta ja sitten vertailtava ominaisuus.
  standard-after-adjective: Nimeä ensin ominaisuus ja sitten vertailukohta.
  comparison-first: Kun kaksi asiaa muuttuu yhdessä, kumpikin puolisko alkaa vertailua ilmaisevilla sanoilla.
  long-phrase-last: Pitkä ilmaus tai lisäys voi jäädä loppuun, jolloin lauseen ydin pysyy koossa.
  question-word-first: Kysymyssana aloittaa lauseen, joten kuulija tietää heti, mitä kysytään.
  question-word-in-place: Kysymyssana ei siirry alkuun. Se on samassa kohdassa, jossa vastaus olisi.
  question-word-before-verb: Kysymyssana on juuri verbin edellä, missä lauseen pääpaino on.
  question-particle-first: $1 aloittaa lauseen ja tekee siitä kysymyksen.
  question-particle-last: Lopussa oleva $1 on kysymyksen merkki. Muiden sanojen järjestys ei muutu.
  question-particle-after-focus: $1 tekee kysymyksen ja tulee heti sen sanan jälkeen, jota kysymys koskee.
  negation-before-verb: Kieltosana tulee ennen kiellettävää verbiä.
  negation-after-verb: Kieltosana tulee aikamuodossa taipuvan verbin jälkeen.
  negation-before-verb-in-subclause: Sivulauseessa kieltosana tulee verbin eteen.
  negation-before-denied: Kieltosana on juuri kiellettävän osan edellä.
  negation-after-denied: Nimeä ensin asia tai ominaisuus ja kiellä se sitten kieltosanalla.
  negation-first: Kieltosana aloittaa lauseen ja kieltää sen, mitä seuraa.
  negation-last: Kieltosana tulee loppuun ja kieltää edellä sanotun.
  verb-after-negation: Kieltosana tulee ensin ja kiellettävä verbi sen jälkeen.
  adverb-before-verb: Lyhyt rajaava tai sävyttävä sana tulee ennen tekemistä tai kuvausta.
  adverb-after-verb: Lyhyt rajaava tai sävyttävä sana tulee aikamuodossa taipuvan verbin jälkeen.
  comment-first: Sana, joka kertoo puhujan suhtautumisen koko väitteeseen, voi olla lauseen alussa.
  particle-first: $1 aloittaa lauseen ja osoittaa, millainen viesti on tulossa.
  particle-second: $1 ei voi aloittaa lausetta. Se tulee ensimmäisen sanan tai lausekkeen jälkeen.
  particle-last: $1 tulee loppuun ja sävyttää kaiken edellä sanotun.
  particle-before-focus: $1 on juuri niiden sanojen edellä, joita se korostaa. Sen siirtäminen muuttaa merkitystä.
  particle-after-focus: $1 on heti niiden sanojen jäljessä, joita se korostaa. Sen siirtäminen muuttaa merkitystä.
  marker-before-verb: $1 tulee verbin eteen ja kertoo, milloin tekeminen tapahtuu tai missä vaiheessa se on.
  marker-after-verb: $1 seuraa verbiä ja kertoo, onko tekeminen päättynyt, kesken vai vasta tulossa.
  response-first: Tervehdys, reaktio tai lyhyt vastaus tulee ensin, erillään varsinaisesta lauseesta.
  address-first: Alussa sanottu nimi herättää kuulijan huomion. Nimi ei kuulu varsinaiseen lauseeseen.
  address-last: Kuulijan nimen voi lisätä loppuun, kun asia on sanottu.
  courtesy-before-verb: Kohteliaisuussana tulee ennen verbiä ja pehmentää pyyntöä heti alussa.
  courtesy-last: Lopussa oleva kohteliaisuussana tekee koko lauseesta kohteliaan.
  tag-last: Loppuun lisätty lyhyt kysymys hakee kuulijalta vahvistusta.
  aside-after-phrase: Sivuhuomautus tulee niiden sanojen jälkeen, joita se koskee. Lause olisi kokonainen ilman sitäkin.
  fragment-alone: Lyhyt vastaus tai huudahdus ei vaadi kokonaista lausetta. Loppu selviää tilanteesta.
  linker-first: Sidesana aloittaa lauseen ja osoittaa, miten se liittyy muuhun.
  linker-last: Sidesana päättää lauseen ja liittää sen kokonaisuudessaan muuhun virkkeeseen.
  linker-between-clauses: Tämä sana yhdistää kaksi samanarvoista lausetta ja on niiden välissä. Kumpikin säilyttää oman sanajärjestyksensä.
  linker-opens-sentence: Alussa oleva sidesana liittää lauseen siihen, mitä sanottiin aiemmin.
  linker-after-subject: Tämä sidesana on lauseen sisällä, puheena olevan henkilön tai asian jäljessä.
  linker-after-verb: Tämä sidesana ei aloita lausetta vaan tulee verbin jälkeen.
  linker-before-verb: Tämä sidesana tulee ennen sitä tekemistä tai kuvausta, johon se johdattaa.
  linker-takes-first-place: $1 täyttää lauseen ensimmäisen paikan, joten verbi tulee heti sen jälkeen.
  correlative-opens-main: $1 viittaa edeltävään lauseeseen ja johdattaa siihen, mitä siitä seuraa.
  relative-word-first: Substantiiviin viittaava sana aloittaa relatiivilauseen, oli sen tehtävä siinä mikä tahansa.
  opener-first: $1 aloittaa lauseen tehtävästään riippumatta ja tuo mukanaan siihen kuuluvat sanat.
  relative-after-noun: Nimeä ensin henkilö tai asia. Sitä kuvaileva lause tulee sen jälkeen.
  relative-before-noun: Koko kuvaileva lause tulee ensin ja kuvattava substantiivi sen jälkeen.
  clause-before-main: Taustaa antava lause tulee ensin ja johdattaa pääasiaan.
  clause-after-main: Pääasia tulee ensin, ja tämä lause selittää tai täydentää sitä.
  content-before-verb: Se, mitä sanotaan, ajatellaan tai halutaan, tulee ensin ja siitä kertova verbi sen jälkeen.
  content-after-verb: Se, mitä sanotaan, ajatellaan tai halutaan, tulee siihen johdattavan verbin jälkeen.
  quotative-after-quote: $1 päättää lainatut sanat tai ajatukset kuin ääneen sanottu lainausmerkki.
  converb-before-main: Tämä verbi päättää lauseensa sidemuodossa, joka kertoo, että varsinainen tekeminen on vasta tulossa.
  infinitive-last: Infinitiivi tulee viimeisenä, kaikkien siihen kuuluvien sanojen jälkeen.
  infinitive-first: Tämä verbimuoto ei tarvitse omaa subjektia. Se aloittaa oman jaksonsa, ja yksityiskohdat seuraavat.
  reporting-verb-after-quote: Lainauksen jälkeen sanomista ilmaiseva verbi tulee ennen puhujaa.
  subject-after-particle: Sanan $1 jälkeen ei voi tulla suoraan verbiä. Ensin tulee subjekti, joko substantiivi tai liitepronomini.
  verb-after-clitics: Lyhyet, painottomat sanat asettuvat ensin omalle paikalleen, ja verbi tulee niiden jälkeen.
  adjective-before-noun: Kuvaileva sana tulee substantiivin eteen.
  adjective-after-noun: Substantiivi tulee ensin ja sitä kuvaileva sana sen jälkeen.
  word-before-noun: $1 tulee sen substantiivin eteen, johon se kuuluu.
  word-after-noun: $1 tulee sen substantiivin jälkeen, johon se kuuluu.
  word-before-word: Kun näitä käytetään yhdessä, $1 tulee ensin ja $2 sen jälkeen.
  owner-before-thing: Ensin mainitaan omistaja, sitten omistettava.
  owner-after-thing: Ensin mainitaan omistettava, sitten omistaja.
  definite-known: $1 osoittaa, että kuulija tietää, ketä tai mitä tarkoitetaan.
  indefinite-new: $1 tuo puheeksi henkilön tai asian, jota kuulija ei vielä tunne.
  definite-ending: Erillisen sanan sijasta pääte osoittaa, että kyse on tietystä, tutusta asiasta.
  definite-for-general: Kokonaista lajia tai yleistä käsitettä tarkoittava substantiivi on määräisessä muodossa.
  definite-repeated: Kun substantiivi on määräinen, myös sitä kuvaileva sana merkitään määräiseksi.
  no-article: Substantiivi ei saa artikkelia, kun se tarkoittaa roolia, ainetta tai lajia eikä tiettyä yksilöä.
  partitive-amount: $1 ilmaisee epämääräistä määrää eikä koko asiaa.
  article-agrees: Artikkeli taipuu substantiivinsa mukaan.
  adjective-agrees: Kuvaileva sana taipuu kuvattavan henkilön tai asian mukaan.
  adjective-ending-after: Kuvailevan sanan pääte riippuu siitä, mitä sen edellä on. Tässä edellä on $1.
  adjective-is-verb: Kuvaileva sana voi itse toimia verbinä, joten olla-verbiä ei tarvita.
  word-agrees-with: $1 saa muotonsa sanasta $2 ja taipuu aina sen mukana.
  noun-gender: Sanan $1 suku on $2, ja siihen liittyvät sanat taipuvat sen mukaan.
  noun-class-agrees: Substantiivi $1 kuuluu tiettyyn luokkaan, ja siihen viittaavat sanat saavat luokan tunnuksen.
  things-plural-as-singular: Kun monikko tarkoittaa esineitä tai asioita eikä ihmisiä, siihen liittyvät sanat pysyvät yksikössä.
  plural-form: Kyse on useammasta kuin yhdestä, joten sana on monikossa.
  plural-with: $1 osoittaa, että kyse on useammasta kuin yhdestä.
  word-never-changes: Näin käytettynä $1 pysyy samassa muodossa eikä taivu muiden sanojen mukaan.
  doubling: Sanan toistaminen voi ilmaista moninaisuutta tai toistuvuutta tai vahvistaa tai lieventää merkitystä.
  singular-after-number: Luku- tai määräsana kertoo jo määrän, joten substantiivi pysyy yksikössä.
  number-takes-form: Sanan $1 kanssa laskettavan tai mitattavan asian muoto on $2.
  dual-for-two: Tasan kahdelle henkilölle tai asialle on oma muotonsa, joka eroaa monikosta.
  classifier-needed: Kun lasket tai osoitat jotakin, lisää luokittelusana, kuten $1.
  classifier-for-noun: "Erityyppisillä asioilla on omat luokittelusanansa: $1 kuuluu sanan $2 kanssa."
  preposition-takes-case: Sanan $1 jälkeen substantiivin ja siihen liittyvien sanojen muoto on $2.
  postposition-takes-case: $1 tulee substantiivin jälkeen, ja substantiivin muoto on $2.
  verb-takes-case: Sanaa $1 täydentävän henkilön tai asian muoto on $2. Opettele ne yhdessä.
  subject-case: Subjektin muoto on $1, ja se osoittaa sanan tehtävän paikasta riippumatta.
  object-case: Tekemisen kohteena olevan henkilön tai asian muoto on $1.
  receiver-case: Kun jollekulle annetaan, näytetään tai kerrotaan jotakin, vastaanottajan muoto on $1.
  owner-case: Omistajaa tarkoittavan sanan muoto on $1.
  experiencer-case: Kun joku tuntee, tarvitsee tai omistaa jotakin, häntä tarkoittavan sanan muoto on $1.
  complement-case: Kun tällä verbillä kerrotaan, mitä joku on tai millaiseksi hän tulee, täydennyksen muoto on $1.
  location-case: Kun kerrot, missä jokin on tai tapahtuu, oikea muoto on $1.
  destination-case: Kun kerrot, mihin liike suuntautuu, oikea muoto on $1.
  source-case: Kun kerrot, mistä jokin alkaa tai tulee, oikea muoto on $1.
  means-case: Välinettä, kulkuneuvoa tai seuraa ilmaisevan sanan muoto on $1.
  time-case: Tällaisen ajanilmauksen muoto on $1.
  negation-case: Kielteisessä lauseessa puuttuvan tai kiellettävän asian muoto on $1.
  address-form: Nimi tai arvonimi saa erityisen muodon, kun henkilöä kutsutaan tai puhutellaan.
  specific-object-marked: Objekti merkitään, kun tarkoitetaan jotakin tiettyä, ja jätetään merkitsemättä, kun mikä tahansa käy.
  animate-object: Ihmistä tai eläintä tarkoittava objekti merkitään eri tavalla kuin elotonta tarkoittava.
  whole-or-partial-object: Objektin muoto kertoo, koskeeko tekeminen koko kohdetta vai onko se osittaista tai kesken.
  ergative-doer: Kun tällainen verbi ilmaisee päättynyttä tekemistä, tekijä saa erityisen tunnuksen.
  topic-marker: $1 osoittaa lauseen aiheen. Muu lause kertoo siitä jotakin.
  subject-marker: "$1 osoittaa subjektin: sen, joka tekee, on olemassa tai jota kuvaillaan."
  object-marker: "$1 osoittaa objektin: henkilön tai asian, johon tekeminen kohdistuu."
  receiver-marker: $1 osoittaa henkilön, jolle jotakin annetaan tai jonka hyväksi jotakin tehdään.
  place-marker: $1 osoittaa, missä joku tai jokin on.
  action-place-marker: $1 osoittaa tekemisen paikan eikä pelkkää sijaintia.
  destination-marker: $1 osoittaa, mihin liike suuntautuu.
  source-marker: $1 osoittaa, mistä jokin alkaa tai tulee.
  time-marker: $1 osoittaa ajan, jolloin jotakin tapahtuu.
  means-marker: $1 osoittaa välineen, kulkuneuvon tai keinon.
  position-noun: $1 nimeää sijainnin ja kertoo substantiiviin liittyessään tarkasti, missä jokin on.
  modifier-linker: $1 liittää kuvauksen kuvattavaan sanaan.
  possession-with: $1 yhdistää omistajan ja omistettavan.
  possessive-ending: Omistettavaan liitetty pääte kertoo, kenen se on.
  possessive-agrees: Omistussana taipuu omistettavan mukaan.
  own-possessive: Kun omistaja on saman lauseen subjekti, oikea sana on $1.
  ezafe-link: Substantiivin sidevokaali liittää sen seuraavaan kuvaukseen tai omistajaan.
  construct-state: Kaksi substantiivia muodostaa ketjun, jossa omistettava on ennen omistajaa. Vain viimeinen voi saada artikkelin.
  pronoun-in-word: Pronomini ei tässä ole erillinen sana vaan sisältyy toiseen sanaan.
  pronoun-repeats-noun: $1 viittaa henkilöön tai asiaan, joka mainitaan lauseessa muuallakin. Tässä rakenteessa käytetään molempia.
  reflexive-verb: Tässä merkityksessä verbiin kuuluu $1, joka viittaa takaisin subjektiin.
  inclusive-we: "Molemmat tarkoittavat puhujan ryhmää: $1 sisältää kuulijan, $2 ei."
  verb-agrees: Verbi taipuu subjektin mukaan.
  verb-agrees-gender: Tämä verbimuoto osoittaa myös subjektin suvun.
  verb-agrees-with-object: Tässä rakenteessa verbi taipuu kohteen eikä tekijän mukaan.
  verb-form-after: Sanan $1 jälkeen verbin muoto on $2.
  verb-form-before: Sanan $1 edellä verbin muoto on $2.
  plain-verb-with: Sanan $1 kanssa käytettävä verbi jää paljaaseen muotoonsa, eikä siihen lisätä mitään.
  one-verb-changes: Vain yksi ketjun verbeistä taipuu persoonassa ja aikamuodossa. Toisen muoto pysyy samana.
  verb-linker: $1 liittää verbin sen pääsanaan.
  auxiliary-forms-tense: Apuverbi $1 ja pääverbi tuottavat yhdessä muodon, jonka nimi on $2.
  auxiliary-choice: "Kullakin verbillä on oma menneen ajan apuverbinsä: verbin $1 apuverbi on $2."
  helper-carries-tense: Kysymyksissä ja kielloissa tarvitaan apuverbi $1, joka ilmaisee aikamuodon pääverbin sijasta.
  negative-verb: "$1 on kieltoverbi: se toimii verbinä ja kieltää samalla."
  negative-in-verb: Kielto sisältyy verbiin, joten erillistä sanaa ei tarvita.
  negative-concord: $1 ei yksin riitä kielloksi. Myös verbin on oltava kielteinen.
  single-negative: $1 tekee jo lauseesta kielteisen, joten toista kieltosanaa ei lisätä.
  split-verb: $1 on yksi verbi, jonka kaksi osaa voivat olla lauseessa erillään.
  light-verb: $1 muodostaa toisen sanan kanssa yhden verbin. Merkitys tulee toisesta sanasta.
  compound-verb-nuance: Toisen verbin jäljessä $1 menettää oman merkityksensä ja ilmaisee päättymistä, suuntaa tai hyötyjää.
  perfective-for-whole: Tämä verbimuoto esittää tekemisen yhtenä, loppuun saatettuna kokonaisuutena.
  imperfective-for-ongoing: Tämä verbimuoto esittää tekemisen jatkuvana tai toistuvana eikä ota kantaa sen päättymiseen.
  perfect-for-result: Tämä muoto kertoo jo tapahtuneesta asiasta, jolla on yhä merkitystä.
  present-for-habit: Tämä verbimuoto kertoo, mitä tapahtuu säännöllisesti tai mikä pätee yleisesti.
  present-for-future: Preesens käy tulevaan aikaan, kun aika selviää muusta lauseesta.
  present-for-continuing: Aiemmin alkanut ja yhä jatkuva asia ilmaistaan preesensillä.
  perfect-for-continuing: Aiemmin alkanut ja yhä jatkuva asia ilmaistaan perfektillä eikä preesensillä.
  tense-matches-time: Verbin aikamuodon on sovittava aikaan, josta muu lause kertoo.
  new-situation: "$1 osoittaa, että tilanne on muuttunut: asiat ovat nyt toisin kuin ennen."
  lasting-state: $1 ilmaisee tilaa, joka jatkuu sen aiheuttaneen tekemisen jälkeen.
  subjunctive-for-unreal: Verbi saa erityisen muodon, kun asiaa toivotaan, epäillään tai kuvitellaan eikä esitetä tosiasiana.
  hearsay-form: Tämä verbimuoto osoittaa, että puhuja on kuullut tai päätellyt asian eikä nähnyt sitä itse.
  linking-verb-form: Muoto $1 liittää tekemisen seuraavaan verbiin, joka ilmaisee molempien aikamuodon.
  motion-verb-kind: Liikeverbi valitaan kulkutavan mukaan tai sen mukaan, onko matkoja yksi vai monta. Tähän sopii $1.
  actor-voice: Tämä verbimuoto nostaa tekijän lauseen keskiöön.
  object-voice: Tämä verbimuoto nostaa tekemisen kohteen lauseen keskiöön.
  transitive-pair: $1 kertoo, että jotakin tapahtuu itsestään, ja $2, että joku saa sen aikaan.
  be-for-identity: $1 kertoo, kuka joku on tai mikä jokin on.
  be-for-state: $1 kertoo, missä tilassa tai paikassa joku tai jokin on, ei sitä, mikä se on.
  animate-or-thing: Elollisista käytetään sanaa $1 ja elottomista sanaa $2.
  vowel-harmony: Päätteen tai partikkelin vokaali mukautuu edeltäviin vokaaleihin.
  form-by-next-sound: Muoto $1 valitaan seuraavan sanan ensimmäisen äänteen mukaan.
  form-by-previous-sound: Muoto $1 valitaan sitä edeltävän äänteen mukaan.
  stem-changes: $1 muuttuu myös sisältä eikä vain lopusta, joten opettele sen muodot yksitellen.
  contraction: Kun $1 ja $2 kohtaavat, ne sulautuvat yhdeksi sanaksi.
  polite-you: $1 on kunnioittava puhuttelu, jota käytetään esimerkiksi vieraalle tai iäkkäälle ihmiselle.
  polite-ending: $1 osoittaa kohteliaisuutta kuulijaa kohtaan muuttamatta merkitystä.
  honorific-form: $1 osoittaa kunnioitusta puheena olevaa henkilöä kohtaan. Älä käytä sitä itsestäsi.
  humble-form: $1 on vaatimaton tapa puhua itsestä tai omasta ryhmästä ja kunnioittaa siten toista.
  kin-term-as-pronoun: Ihmisistä käytetään ikään ja keskinäiseen suhteeseen sopivaa sanaa. Tässä se on $1.
  subject-in-verb: Verbin muoto kertoo jo tekijän, joten subjektipronomini lisätään vain korostettaessa.
  left-unsaid: Se, mikä selviää tilanteesta, jätetään sanomatta.
  no-verb-be: Olla-verbiä ei tässä tarvita. Väite syntyy, kun osat asetetaan vierekkäin.
  time-from-context: Verbi ei taivu aikamuodoissa. Aika selviää ajanilmauksista tai tilanteesta.
  impersonal-no-subject: Lause kuvaa tilannetta, jossa ei ole tekijää, joten siinä ei ole subjektia.
  no-linker-needed: Lauseet ovat vain peräkkäin. Niiden yhteys selviää järjestyksestä ja merkityksestä.
  verb-singular-before-subject: Subjektia edeltävä verbi pysyy yksikössä, oli tekijöitä kuinka monta tahansa. Se taipuu vain suvun mukaan.
  number-opposite-gender: Luvut kolmesta kymmeneen saavat feminiinin päätteen maskuliinisen substantiivin kanssa ja jäävät ilman sitä feminiinisen kanssa.
  subjunctive-for-future: Kun tapahtuma on vasta tulossa, sanan $1 jälkeen käytetään subjunktiivia eikä tavallista preesensiä tai futuuria.
  form-of-word: "Sanalla $1 on tähän käyttöön oma muotonsa: $2."
  person-ending-on: Persoonan osoittava pääte liittyy tässä sanaan $1.
  subject-as-owner: Tällaisessa rakenteessa subjekti merkitään kuin omistaja, ja verbi saa vastaavan omistusliitteen.
  neutral-degree-word: Pelkkä kuvaileva sana vihjaa vertailuun. $1 tekee siitä tavallisen toteamuksen eikä välttämättä vahvista sitä.
  sums-up-before-verb: $1 kokoaa yhteen kaikki edellä mainitut henkilöt, asiat tai tapaukset ja tulee ennen verbiä.
  result-reachable: Tekemisen ja tuloksen välissä $1 kertoo, voiko tuloksen saavuttaa.
  verb-partner-position: Verbiin kiinteästi kuuluva etuliite tai sana on yleensä juuri verbin edellä. Kielto, painollinen sana tai käsky siirtää sen verbin jälkeen.
  verb-marks-definite-object: "Verbillä on kahdet päätteet: toisia käytetään, kun objekti on määräinen, ja toisia, kun objekti on muunlainen tai sitä ei ole."
  word-needed: Rakenne jää vajaaksi, jos $1 puuttuu.
  word-not-needed: Muut sanat riittävät jo, joten $1 on liikaa.
  fixed-pair: "$1 ja $2 toimivat parina: kun käytät toista, tarvitset toisenkin."
  fixed-expression: $1 on vakiintunut ilmaus. Opettele se kokonaisena muuttamatta sanoja tai niiden järjestystä.
  verb-takes-preposition: $1 liittyy täydennykseensä sanalla $2. Opettele ne yhdessä.
  verb-takes-direct-object: $1 saa objektinsa suoraan, eikä väliin tule muuta sanaa.
  word-for-this-sense: Tähän merkitykseen sopii $1. Samantapaista ilmausta $2 käytetään muissa tilanteissa.
  form-needed: Tässä rakenteessa oikea muoto on $1.
  form-matches-speaker: Tämä sana riippuu puhujasta, esimerkiksi siitä, onko hän mies vai nainen.
  form-matches-listener: Muoto valitaan kuulijoiden sukupuolen, lukumäärän ja tuttuuden mukaan.
  negation-with: $1 tekee tällaisesta lauseesta kielteisen.
  negation-around-verb: "Kiellossa on kaksi osaa: $1 tulee verbin eteen ja $2 sen jälkeen."
  question-with: $1 tekee väitteestä kysymyksen, johon vastataan kyllä tai ei.
  question-by-intonation: Kysymyksessä voi olla väitelauseen sanajärjestys. Sen tunnistaa vain äänensävystä tai kysymysmerkistä.
  question-by-alternatives: Kysy tarjoamalla myönteinen ja kielteinen vaihtoehto yhdessä, esimerkiksi $1.
  have-with: "$1 kertoo, että jollakulla on jotakin: omistaja on subjekti ja omistettava objekti."
  have-as-existence: Omistaminen ilmaistaan sanomalla, että asia on omistajalla tai häntä varten. Siihen tarvitaan $1.
  existence-with: $1 kertoo, että jokin on olemassa tai jossakin paikassa.
  absence-with: $1 kertoo, että jotakin ei ole jossakin tai jollakulla.
  like-with: Sanan $1 kanssa pitäjä on subjekti ja pitämisen kohde objekti.
  liked-thing-is-subject: Sanan $1 kanssa subjekti on se, mistä pidetään tai mitä halutaan, eikä se, joka niin tuntee.
  want-with: $1 kertoo, mitä joku haluaa saada tai tehdä.
  command-form: Kun kehotat jotakuta tekemään jotakin, käytä verbin käskymuotoa. Kuulijaa ei tarvitse mainita.
  negative-command-with: Kun kiellät jotakuta tekemästä jotakin, käytä sanaa $1.
  suggestion-with: $1 ehdottaa yhteistä tekemistä.
  ability-with: $1 kertoo, että joku osaa tai voi tehdä jotakin.
  skill-or-possibility: $1 kertoo opitusta taidosta ja $2 siitä, mitä olosuhteet sallivat.
  past-with: $1 osoittaa, että asia on jo tapahtunut.
  past-negation-with: Kun kerrot, että jotakin ei tapahtunut, käytä ilmausta $1.
  future-with: $1 osoittaa, että tekeminen on vasta tulossa.
  plan-with: $1 kertoo, että joku aikoo tehdä jotakin.
  progressive-with: $1 osoittaa, että tekeminen on puheena olevalla hetkellä käynnissä.
  simple-form-for-progress: Tavallinen verbimuoto ilmaisee myös käynnissä olevaa tekemistä. Ajanilmaus voi selventää asian.
  adverb-with: $1 tekee ominaisuudesta tekemisen tavan.
  comparative-with: $1 osoittaa, että jollakin on ominaisuutta enemmän kuin toisella.
  than-with: $1 osoittaa, mihin jotakin verrataan.
  superlative-with: $1 erottaa joukosta sen, jolla on ominaisuutta eniten.
  equality-with: $1 kertoo, että kahdella henkilöllä tai asialla on ominaisuutta yhtä paljon.
  necessity-with: $1 kertoo, että jotakin täytyy tehdä.
  advice-with: $1 esittää tekemisen hyvänä ajatuksena eikä velvollisuutena.
  reason-with: $1 osoittaa syyn. Toinen osa kertoo, mitä se selittää.
  contrast-with: $1 yhdistää kaksi ajatusta, kun jälkimmäinen poikkeaa siitä, mitä edellinen antaa odottaa.
  consequence-with: $1 johdattaa tosiasiasta sen seuraukseen.
  request-with: $1 tekee käskystä kohteliaan pyynnön.
  experience-with: $1 kertoo, onko jotakin tapahtunut joskus jonkun elämässä.
  already-with: $1 kertoo, että jotakin on tähän mennessä tapahtunut, ehkä odotettua aiemmin.
  still-with: $1 kertoo, että tilanne jatkuu ennallaan.
  not-yet-with: $1 kertoo, että jotakin ei ole toistaiseksi tapahtunut mutta sitä odotetaan yhä.
  that-clause-with: $1 tekee kokonaisesta väitteestä sen, mitä joku sanoo, ajattelee tai tietää.
  when-with: $1 tekee yhdestä tapahtumasta toisen tapahtuman ajankohdan.
  relative-with: $1 liittää kuvailevan lauseen substantiiviin ja täsmentää, ketä tai mitä tarkoitetaan.
  relative-word-form: Relatiivipronomini mukautuu kuvattavaan substantiiviin, mutta sen sija määräytyy sen tehtävästä omassa lauseessaan.
  relative-by-verb-form: Verbimuodon $1 avulla kokonainen lause voi kuvailla substantiivia ilman relatiivipronominia.
  relative-correlative: $1 aloittaa kuvailevan lauseen, ja $2 viittaa siihen päälauseessa.
  condition-with: $1 ilmaisee ehdon, joka voi todella täyttyä. Toinen lause kertoo seurauksen.
  unless-with: $1 ilmaisee ainoan tapauksen, jossa päälause ei päde.
  as-long-as-with: $1 kertoo, että yksi asia pätee niin kauan kuin toinenkin.
  background-and-event: $1 kertoo, mitä oli meneillään, ja $2, mitä sillä aikaa tapahtui.
  before-with: "$1 osoittaa myöhemmän tekemisen: päätapahtuma edeltää sitä."
  after-with: $1 osoittaa ensin päättyvän tekemisen. Päätapahtuma tulee sen jälkeen.
  purpose-with: "$1 osoittaa tekemisen tarkoituksen: sen, mihin joku pyrkii."
  purpose-for-other-with: "$1 osoittaa tavoitteen, jolla on oma subjekti: joku toimii, jotta jotakin muuta voisi tapahtua."
  reported-tense-shifts: Kun kerrot, mitä aiemmin sanottiin, verbin aikamuoto siirtyy askeleen menneeseen.
  reported-tense-stays: Epäsuorassa esityksessä säilyy aikamuoto, jota puhuja alun perin käytti.
  indirect-question-with: $1 osoittaa kysymyksen, joka on toisen lauseen osana.
  indirect-question-order: Epäsuorassa kysymyksessä on sivulauseen eikä suoran kysymyksen sanajärjestys.
  ask-someone-with: $1 osoittaa, mitä toista pyydetään tai käsketään tekemään.
  duration-with: $1 osoittaa, kuinka kauan jokin kestää.
  since-with: $1 ilmaisee ajan jonkin alkamisesta nykyhetkeen.
  past-habit-with: $1 kertoo, mitä tapahtui ennen säännöllisesti mutta ei ehkä enää.
  start-stop-with: $1 kertoo, että tekeminen alkaa, jatkuu tai loppuu.
  become-with: $1 ilmaisee muutosta uuteen tilaan.
  passive-with: $1 kertoo, mitä jollekulle tai jollekin tehdään. Tekijää ei tarvitse mainita.
  agent-with: $1 osoittaa tekijän, kun lause kertoo tekemisen kohteesta.
  people-in-general-with: $1 kertoo ketään nimeämättä, mitä ihmiset yleensä tekevät.
  possibility-with: $1 esittää asian mahdollisena mutta ei varmana.
  deduction-with: $1 osoittaa päätelmän, jonka puhuja tekee havaintojen perusteella.
  seeming-with: $1 kertoo vaikutelmasta väittämättä sitä tosiasiaksi.
  too-much-with: $1 kertoo, että jokin ylittää sopivan määrän.
  enough-with: $1 kertoo, että jotakin on tarvittava määrä.
  although-with: $1 myöntää tosiasian, josta huolimatta päälause pätee.
  unreal-condition-with: $1 ilmaisee ehdon, joka on vain kuviteltu eikä vastaa todellisuutta.
  unreal-result-with: $1 kertoo, mitä seuraisi, jos asiat olisivat toisin.
  past-form-for-unreal: Menneen ajan muoto ilmaisee tässä epätodellisuutta eikä mennyttä aikaa.
  wish-with: $1 ilmaisee toiveen, että asiat olisivat toisin.
  unreal-past-with: $1 kuvaa menneisyyttä, joka ei toteutunut ja jota ei voi enää muuttaa.
  should-have-with: $1 kertoo jälkikäteen, mikä olisi ollut oikein, ja antaa ymmärtää, että kävi toisin.
  have-done-with: $1 osoittaa, että subjekti teettää työn jollakulla toisella.
  causative-with: $1 osoittaa, että joku tai jokin saa toisen toimimaan.
  permission-with: $1 osoittaa, että jollakulla on lupa tehdä jotakin.
  degree-result-with: $1 yhdistää suuren määrän tai asteen sen seuraukseen.
  the-more-with: $1 osoittaa yhden muutoksen ja $2 toisen, joka etenee samaa tahtia.
  in-step-with: $1 osoittaa, että yksi asia muuttuu samaa tahtia kuin toinen.
  earlier-past-with: $1 osoittaa, että asia oli tapahtunut jo ennen toista mennyttä hetkeä.
  as-soon-as-with: $1 osoittaa, että tapahtuma seuraa toista viipymättä.
  until-with: $1 osoittaa, mihin asti jokin jatkuu.
  empty-negative: Sanan $1 kanssa verbi saa kieltosanan, joka kuuluu rakenteeseen eikä kiellä mitään.
  not-only-with: $1 kertoo, ettei ensimmäinen asia ole ainoa, ja $2 lisää toisen.
  either-or-with: $1 esittää vaihtoehdot, joista yksi toteutuu.
  neither-nor-with: $1 sulkee mainitut vaihtoehdot pois yksi kerrallaan.
  whose-with: $1 kuvailee henkilöä tai asiaa jonkin sille kuuluvan kautta.
  where-clause-with: $1 kuvailee paikkaa sen kautta, mitä siellä tapahtuu.
  extra-information: Tämä osa antaa ohimennen lisätietoa. Sitä ei tarvita kertomaan, kenestä tai mistä on kyse.
  instead-with: $1 osoittaa, mistä luovutaan jonkin muun hyväksi.
  without-doing-with: $1 osoittaa, mitä jää tekemättä varsinaisen tekemisen aikana.
  preference-with: $1 vertaa kahta vaihtoehtoa ja osoittaa, kumpi on mieluisampi.
  hearsay-with: $1 välittää muiden sanomaa tai uskomaa takaamatta sitä todeksi.
  demand-takes-form: Suositus tai vaatimus ei ole vielä tosiasia, joten sen verbin muoto on $1.
  whereas-with: $1 asettaa kaksi tosiasiaa rinnakkain ja tuo esiin niiden eron.
  despite-with: $1 osoittaa esteen, joka ei muuta lopputulosta.
  even-if-with: $1 esittää kuvitellun tapauksen, jossa lopputulos pysyisi samana.
  single-out-with: "$1 nostaa esiin yhden lauseen osan: juuri tämä eikä mikään muu."
  lead-up-with: Osa, jossa on $1, herättää odotuksen, ja muu virke kertoo pääasian.
  no-matter-with: "$1 jättää määrän tai valinnan avoimeksi: lopputulos on aina sama."
  whether-or-not-with: $1 kattaa molemmat vaihtoehdot ja kertoo, ettei kumpikaan muuta lopputulosta.
  mixed-condition: Ehto kuvaa toisenlaista menneisyyttä, ja seuraus kertoo, miten asiat olisivat nyt.
  past-deduction-with: $1 ilmaisee nykytietoon perustuvan päätelmän siitä, mitä aiemmin luultavasti tapahtui.
  accompanying-with: $1 osoittaa tekemisen tai tilan, joka on samanaikainen varsinaisen tekemisen kanssa.
  shared-subject: Tällä lauseenvastikkeella ei ole omaa subjektia. Sen tekijä on sama kuin pääverbin.
  action-as-noun-with: $1 tekee toiminnasta substantiivin, joten se voi olla subjekti tai objekti.
  formal-link-with: $1 on muodollinen tapa ilmaista väitteen peruste tai asia, jota väite koskee.
  tendency-with: $1 kertoo, että jotakin tapahtuu usein, muttei välttämättä aina.
  partial-denial-with: $1 kieltää vain osan väitteestä tai yhden sen tulkinnan. Muu voi silti olla totta.
  provided-with: "$1 asettaa vaatimuksen: sovittu pätee vain, jos se täyttyy."
  in-case-with: $1 osoittaa asian, joka saattaa tapahtua ja johon kannattaa varautua.
  otherwise-with: $1 kertoo, mitä tapahtuu, jos juuri sanottua ei tehdä.
  only-after-with: $1 korostaa, että jotakin tapahtuu vasta silloin eikä aiemmin.
  as-if-with: $1 vertaa tilannetta toiseen, joka on vain kuviteltu.
  just-as-with: "$1 rinnastaa kaksi tapausta: mikä pätee toiseen, pätee toiseenkin."
  let-alone-with: "$1 yhdistää kaksi tapausta: jos jo toinen on epävarma, toinen ei tule kysymykseenkään."
  far-from-with: $1 torjuu kuvauksen ja vihjaa, että vastakohta on lähempänä totuutta.
  not-so-much-with: $1 punnitsee kahta kuvausta ja hylkää toisen osuvamman hyväksi.
  double-negative: Kaksi kieltoa kumoaa tässä toisensa, ja tuloksena on varovainen tai painokas myöntö.
  understatement-with: $1 ilmaisee asian kuivasti ja jättää kuulijan ymmärtämään jotakin paljon voimakkaampaa.
  rhetorical-question: Tähän kysymykseen ei odoteta vastausta. Se antaa ymmärtää, että vastaus on itsestään selvä.
  parallel-halves: Molemmat puoliskot rakentuvat samoin, joten toisistaan eroavat sanat korostuvat.
  formal-duty-with: Virallisissa teksteissä $1 määrää, mitä jonkun on tehtävä.
  formal-right-with: Virallisissa teksteissä $1 ilmaisee, mihin jollakulla on oikeus.
  remote-condition-with: $1 esittää muodollisesti tapauksen, joka on epätodennäköinen mutta mahdollinen.
  extent-with: $1 kertoo, missä määrin jokin pitää paikkansa, eikä sitä, pitääkö se.
  deny-inference-with: $1 jättää tosiasian voimaan mutta torjuu päätelmän, jonka siitä voisi tehdä.
  soften-with: $1 pehmentää väitettä ja jättää tilaa toisen näkemykselle.
  tactful-refusal-with: $1 esittää kieltäytymisen valitettavana tai olosuhteista johtuvana eikä haluttomuutena.
  literary-form: $1 kuuluu muodolliseen tai kirjalliseen tyyliin. Arkipuheessa käytetään yksinkertaisempaa muotoa.
  foreshadow-with: $1 katsoo menneestä hetkestä eteenpäin siihen, mikä oli vasta tulossa.
  nested-clauses: Lause on toisen sisällä. Kumpikin säilyttää oman sanajärjestyksensä ja toimii yhtenä osana laajempaa kokonaisuutta.
  were-it-not-with: $1 kuvaa tilannetta ilman yhtä seikkaa ja osoittaa siten, että se oli ratkaiseva.
  on-the-verge-with: $1 vie hetkeen, jolloin jotakin on juuri tapahtumaisillaan.
  nearly-with: $1 kertoo, että jotakin oli vähällä tapahtua mutta ei tapahtunut.
  repeat-left-out: Sanat, jotka vain toistuisivat, jätetään pois. Kuulija täydentää ne toisesta puoliskosta.
  stand-in-word: $1 korvaa jo sanotut sanat, joten niitä ei tarvitse toistaa.
  former-latter-with: $1 viittaa kahdesta mainitusta ensimmäiseen ja $2 toiseen.
  respectively-with: "$1 yhdistää kahden luettelon jäsenet järjestyksessä: ensimmäisen ensimmäiseen, toisen toiseen."
  concede-return-with: $1 myöntää jonkin seikan, ja $2 palaa siihen, mitä puhuja todella haluaa sanoa.
  all-the-more-with: $1 kertoo, että tietty syy tekee jostakin vielä voimakkaampaa kuin se muuten olisi.
