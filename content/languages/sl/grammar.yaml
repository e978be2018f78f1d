labels:
  DEFINITE: določnost
  INDEFINITE: nedoločnost
  SINGULAR: ednina
  PLURAL: množina
  DUAL: dvojina
  MASCULINE: moški spol
  FEMININE: ženski spol
  NEUTER: srednji spol
  COMMON_GENDER: skupni spol
  ANIMATE: živo
  INANIMATE: neživo
  NOUN_CLASS: samostalniški razred
  CLASSIFIER: števna beseda
  FIRST_PERSON: prva oseba
  SECOND_PERSON: druga oseba
  THIRD_PERSON: tretja oseba
  INCLUSIVE: z ogovorjenim
  EXCLUSIVE: brez ogovorjenega
  SUBJECT: osebek
  OBJECT: predmet
  TOPIC: tema
  FOCUS: jedro sporočila
  EMPHASIS: poudarek
  CONTRAST: nasprotje
  NOMINATIVE: imenovalnik
  ACCUSATIVE: tožilnik
  GENITIVE: rodilnik
  DATIVE: dajalnik
  INSTRUMENTAL: orodnik
  LOCATIVE: mestnik
  PREPOSITIONAL: predložni sklon
  ABLATIVE: ločilnik
  VOCATIVE: zvalnik
  PARTITIVE: partitiv
  ERGATIVE: oblika za vršilca
  OBLIQUE: odvisni sklon
  COMITATIVE: skupaj z
  ABESSIVE: brez
  INESSIVE: v (kje)
  ELATIVE: iz
  ILLATIVE: v (kam)
  ADESSIVE: na, pri
  ALLATIVE: k, proti
  SUPERESSIVE: na (kje)
  SUBLATIVE: na (kam)
  DELATIVE: s površine, o
  ESSIVE: kot
  TRANSLATIVE: sprememba v
  TERMINATIVE: vse do
  POSSESSIVE: svojilna oblika
  CONSTRUCT: vezana oblika samostalnika
  EZAFE: vezni samoglasnik
  PRESENT: sedanjik
  PAST: preteklik
  FUTURE: prihodnjik
  PERFECT: perfekt
  PAST_PERFECT: predpreteklik
  IMPERFECT: trajni preteklik
  AORIST: enostavni preteklik
  PROGRESSIVE: dejanje v teku
  HABITUAL: navada
  PERFECTIVE: dovršnik
  IMPERFECTIVE: nedovršnik
  EXPERIENTIAL: pretekla izkušnja
  RESULTATIVE: rezultat
  DURATIVE: trajno stanje
  CHANGE_OF_STATE: novo stanje
  DIRECTIONAL: smer
  INDICATIVE: povednik
  SUBJUNCTIVE: konjunktiv
  CONDITIONAL: pogojnik
  IMPERATIVE: velelnik
  JUSSIVE: jusiv
  OPTATIVE: želelnik
  VOLITIONAL: namera
  NECESSITATIVE: nujnost
  POTENTIAL: zmožnost
  EVIDENTIAL: govorica ali sklep
  PRESUMPTIVE: domneva
  INFINITIVE: nedoločnik
  SUPINE: supin
  STEM: osnova
  PARTICIPLE: deležnik
  GERUND: gerundij
  CONVERB: deležje
  VERBAL_NOUN: glagolnik
  ATTRIBUTIVE: prilastkova oblika
  ADVERBIAL: prislovna oblika
  PASSIVE: trpnik
  CAUSATIVE: povzročiti ali pustiti
  REFLEXIVE: povratnost
  RECIPROCAL: drug drugega
  APPLICATIVE: storjeno za koga
  ACTOR_VOICE: vršilec v ospredju
  OBJECT_VOICE: predmet v ospredju
  LOCATIVE_VOICE: cilj v ospredju
  COMPARATIVE: primernik
  SUPERLATIVE: presežnik
  FAMILIAR: neformalno
  POLITE: vljudno
  HONORIFIC: spoštljivo
  HUMBLE: skromno
  SOFTENER: omilitev
  QUESTION: vprašanje
  RELATIVE: ki, kateri
  LINKER: vezna beseda
  QUOTATIVE: oznaka navedka
  NOMINALIZER: tvori samostalnik
  NEGATIVE: zanikanje
  AUXILIARY: pomožni glagol
  COPULA: biti
  PLACEHOLDER: formalni člen
  IMPERSONAL: brezosebno
  PARTICLE: členek
  PART: del izraza
notes:
  subject-first: Osebek navadno začenja stavek, da poslušalec takoj ve, za koga ali kaj gre.
  subject-before-verb: "Osebek stoji pred glagolom: najprej kdo ali kaj, nato kaj počne."
  subject-after-verb-second: Kadar se poved začne s čim drugim, glagol ostane na drugem mestu, osebek pa stoji za njim.
  subject-after-verb: Najprej pride glagol, osebek za njim pa pove, za koga ali kaj gre.
  subject-after-verb-in-question: V vprašanju se osebek premakne za glagol oziroma za pomožni glagol, če ga stavek ima.
  subject-before-complement: Najprej poimenujemo osebo ali stvar, nato povemo, kaj ali kakšna je.
  subject-after-complement: Najprej pride opis, sledi pa oseba ali stvar, na katero se nanaša.
  new-subject-last: Osebek, ki je za poslušalca nov, prihranimo za konec.
  existing-thing-after-verb: Da je nekaj nekje, najprej napovemo z glagolom, nato stvar poimenujemo.
  placeholder-subject: $1 zaseda mesto osebka ob glagolu, vendar ničesar ne poimenuje.
  verb-after-subject: "Glagol sledi osebku: najprej kdo ali kaj, nato kaj počne ali kaj je."
  verb-second: V glavnem stavku je glagol na drugem mestu, ne glede na to, kaj je na prvem.
  verb-last: Glagol končuje stavek. Kdo, kaj, kje in kdaj – vse to stoji pred njim.
  verb-last-after: Za besedo $1 glagol počaka do konca stavka.
  verb-last-in-subclause: V odvisnem stavku gre glagol na konec.
  verb-first: "Glagol navadno začenja stavek: najprej kaj se dogaja, nato kdo je udeležen."
  verb-first-no-subject: Osebek tu ni izražen, zato se stavek lahko začne kar z glagolom.
  verb-first-after-clause: Uvodni stavek zaseda prvo mesto, zato glagol glavnega stavka stoji takoj za njim.
  verb-first-in-question: Glagol na začetku napove vprašanje, na katero odgovorimo z da ali ne.
  verb-first-in-command: Navodilo se začne z glagolom, da poslušalec takoj sliši, kaj naj stori.
  verb-after-question-word: Najprej pride vprašalnica, takoj za njo pa glagol.
  verb-after-opener: Začetni del postavi izhodišče, glagol za njim pa pove, kaj se dogaja.
  verb-after-linker: Stavek se začne z vezno besedo, glagol pa sledi kot v navadni trditvi.
  verb-before-object: Najprej pride glagol, nato besede, ki dopolnjujejo njegov pomen.
  verb-after-object: Najprej pridejo besede, ki dopolnjujejo pomen glagola, glagol pa jim sledi.
  verb-before-clause: Glagol stoji spredaj in uvaja stavek, ki dopolni misel.
  verb-before-new-subject: Kadar poved predstavlja nekoga ali nekaj novega, glagol stoji spredaj in to napove.
  verb-before-subject-after: Kadar se stavek začne z izrazom $1, se glagol premakne pred osebek.
  verb-first-in-condition: Glagol na prvem mestu pove, da je stavek pogoj, zato veznik ni potreben.
  verb-after-experiencer: Najprej pride oseba, ki nekaj čuti, potrebuje ali ima, nato glagol.
  second-verb-last: Spredaj stoji samo prvi del povedka. Preostanek gre na konec stavka.
  second-verb-follows: Prvi glagol stoji spredaj, del, ki dopolnjuje njegov pomen, pa mu sledi.
  helper-before-verb: Pomožni glagol stoji pred glagolom, ki poimenuje dejanje.
  helper-after-verb: Najprej poimenujemo dejanje. Pomožni glagol sledi in doda čas, zmožnost, nujnost ali odnos.
  main-verb-before-helper: Glagol, ki poimenuje dejanje, stoji pred pomožnim glagolom.
  verbs-together: Deli povedka stojijo drug ob drugem in delujejo kot celota.
  verbs-in-time-order: "Zaporedni glagoli si sledijo kot dogodki: kar se zgodi prej, povemo prej."
  result-after-verb: Najprej pride dejanje, sledi pa beseda za njegov rezultat ali smer.
  object-after-verb: "Predmet sledi glagolu: najprej dejanje, nato koga ali kaj zadeva."
  object-before-verb: "Predmet stoji pred glagolom: najprej koga ali kaj dejanje zadeva, nato dejanje."
  object-between-verbs: Oba dela povedka tvorita okvir, predmet pa stoji v njem.
  object-after-subject: Vršilca navadno omenimo pred osebo ali stvarjo, ki jo dejanje zadeva.
  object-after-receiver: Najprej povemo, kdo prejme, nato kaj prejme.
  object-before-receiver: Najprej povemo, kaj kdo da, nato komu ali čemu je to namenjeno.
  object-before-verb-with: $1 postavi predmet pred glagol, ta pa nato pove, kaj se s predmetom zgodi.
  receiver-before-object: Prejemnika omenimo pred tem, kar mu kdo da, pokaže ali pove.
  receiver-after-object: Najprej poimenujemo stvar, nato osebo, ki ji je namenjena.
  receiver-after-verb: Oseba, ki ji je dejanje namenjeno, sledi glagolu.
  receiver-before-verb: Osebo, ki ji je dejanje namenjeno, omenimo pred glagolom.
  pronoun-before-verb: Kratek, nenaglašen zaimek stoji pred glagolom, tudi tam, kjer bi samostalnik stal za njim.
  pronoun-attached-after-verb: Pri tej glagolski obliki kratki zaimek sledi glagolu in se naslanja nanj.
  pronoun-early: Kratki zaimek označuje nekaj že znanega, zato stoji spredaj, pred novimi podatki.
  clitic-second: Kratke, nenaglašene besede ne začenjajo stavka. Stojijo takoj za njegovo prvo besedo ali besedno zvezo.
  clitic-cluster: Kratke, nenaglašene besede se naslanjajo na prejšnjo besedo in si sledijo v stalnem zaporedju.
  complement-after-verb: To, kar kdo ali kaj je ali postane, sledi glagolu.
  complement-before-verb: To, kar kdo ali kaj je ali postane, povemo pred glagolom.
  complement-after-subject: Opis sledi osebi ali stvari, na katero se nanaša.
  complement-first: Opis začenja stavek, saj je glavno, kar želi govorec povedati.
  complement-after-object: Najprej poimenujemo predmet, nato povemo, kaj je, kaj postane ali kako se imenuje.
  topic-first: Poved najprej poimenuje svojo temo, nato o njej nekaj pove.
  topic-before-comment: Tema stoji pred tem, kar o njej povemo, tudi kadar druge besede prej orišejo okoliščine.
  subject-after-topic: Tema postavi okvir, osebek pa nato pove, za koga ali kaj v njem gre.
  focus-before-verb: Tik pred glagolom stoji novi ali najpomembnejši podatek.
  verb-after-focus: Glagol stoji takoj za besedami, ki nosijo glavni poudarek.
  focus-last: Kar je že znano, stoji spredaj, novo ali pomembno pa prihranimo za konec.
  emphasis-first: Del, ki ga postavimo na začetek, dobi večjo težo ali izraža nasprotje s čim drugim.
  experiencer-first: Oseba, ki nekaj čuti, potrebuje ali ima, stoji na začetku, čeprav ni slovnični osebek.
  experiencer-before-verb: Osebo omenimo pred besedo, ki pove, kaj čuti, potrebuje ali ima.
  experiencer-after-verb: Najprej pride občutek, potreba ali stanje, nato oseba, ki jo to zadeva.
  thing-after-experiencer: Najprej omenimo osebo, sledi pa to, kar ima, kar potrebuje ali kar ji je všeč.
  doer-after-verb: Vršilec dejanja sledi glagolu, tudi kadar poved govori o čem drugem.
  doer-before-verb: Vršilec dejanja stoji pred glagolom, tudi kadar ni slovnični osebek.
  time-first: Časovni izraz lahko začenja stavek in postavi okvir za vse, kar sledi.
  time-before-verb: Najprej določimo čas, nato povemo, kaj se dogaja ali kako je.
  time-after-verb: Čas sledi glagolu, razen če ga kot izhodišče premaknemo naprej.
  time-after-subject: Čas stoji spredaj, takoj za osebo ali stvarjo, o kateri poved govori.
  time-before-place: Kadar navedemo oboje, čas navadno stoji pred krajem.
  frequency-before-verb: Kratke besede, ki povedo, kako pogosto se kaj dogaja in ali se je že zgodilo, stojijo pred glavnim glagolom.
  frequency-after-verb: Kratke besede, ki povedo, kako pogosto se kaj dogaja in ali se je že zgodilo, sledijo glagolu, ki izraža čas.
  duration-after-verb: Kako dolgo ali kolikokrat se kaj dogaja, povemo za glagolom.
  place-first: Kraj lahko začenja stavek in postavi prizorišče za to, kar tam je ali se dogaja.
  place-after-verb: Najprej pride glagol, kraj za njim pa pove, kje, kam ali od kod.
  place-before-verb: Kje, kam ali od kod, povemo pred glagolom.
  place-before-time: "Kraj navadno stoji pred časom: najprej kje, nato kdaj."
  place-after-subject: Najprej poimenujemo osebo ali stvar, nato povemo, kje.
  destination-after-verb: Kraj, kamor kdo ali kaj pride, sledi glagolu kot izid dejanja.
  manner-after-verb: Najprej poimenujemo dejanje, nato dodamo, kako, zakaj, koliko ali s kom.
  manner-before-verb: Kako, zakaj, koliko ali s kom, povemo pred glagolom.
  manner-after-object: Glagol in predmet ostaneta skupaj, okoliščine pa jima sledijo.
  manner-after-subject: Ker je glagol izpuščen, besede, ki povedo, kako, stojijo takoj za osebkom.
  manner-first: Vzrok ali okoliščina lahko začenja stavek kot ozadje tega, kar sledi.
  detail-before-description: Besede, ki opis stopnjujejo ali omejujejo, stojijo pred njim.
  detail-after-description: Najprej pride opis, nato besede, ki ga stopnjujejo ali omejujejo.
  detail-between-verbs: Podrobnosti o dejanju stojijo v okviru, ki ga tvorita oba dela povedka.
  coverb-before-verb: Zveza z besedo $1 pripravi izhodišče, zato stoji pred glavnim dejanjem ali opisom.
  standard-before-adjective: Najprej povemo, s čim primerjamo, nato lastnost, ki jo primerjamo.
  standard-after-adjective: Najprej poimenujemo lastnost, nato to, s čimer primerjamo.
  comparison-first: Kadar se dve stvari spreminjata hkrati, se vsaka polovica začne z besedami, ki pomenijo več ali manj.
  long-phrase-last: Dolga zveza ali naknadni dodatek lahko počaka do konca, da jedro povedi ostane skupaj.
  question-word-first: Vprašalnica začenja stavek, da poslušalec takoj ve, po čem sprašujemo.
  question-word-in-place: Vprašalnica se ne premakne na začetek. Stoji tam, kjer bi stal odgovor.
  question-word-before-verb: Vprašalnica stoji tik pred glagolom, kjer je glavni poudarek.
  question-particle-first: $1 začenja stavek in ga spremeni v vprašanje.
  question-particle-last: $1 na koncu označuje vprašanje. Druge besede ohranijo običajni vrstni red.
  question-particle-after-focus: $1 tvori vprašanje in stoji takoj za besedo, po kateri sprašujemo.
  negation-before-verb: Nikalnica stoji pred glagolom, ki ga zanika.
  negation-after-verb: Nikalnica stoji za glagolom, ki izraža čas.
  negation-before-verb-in-subclause: V odvisnem stavku stoji nikalnica pred glagolom.
  negation-before-denied: Nikalnica stoji tik pred delom, ki ga zanika.
  negation-after-denied: Najprej poimenujemo stvar ali lastnost, nato jo z nikalnico zanikamo.
  negation-first: Nikalnica začenja stavek in zanika to, kar sledi.
  negation-last: Nikalnica stoji na koncu in zanika to, kar je bilo povedano pred njo.
  verb-after-negation: Najprej pride nikalnica, sledi pa glagol, ki ga zanika.
  adverb-before-verb: Kratka beseda, ki trditev omeji ali obarva, stoji pred dejanjem ali opisom.
  adverb-after-verb: Kratka beseda, ki trditev omeji ali obarva, sledi glagolu, ki izraža čas.
  comment-first: Beseda, ki izraža govorčev odnos do celotne trditve, lahko stoji pred njo.
  particle-first: $1 začenja stavek in napove, kakšno sporočilo sledi.
  particle-second: $1 ne more začenjati stavka. Sledi prvi besedi ali besedni zvezi.
  particle-last: $1 stoji na koncu in obarva vse, kar je bilo povedano prej.
  particle-before-focus: $1 stoji tik pred besedami, ki jih poudarja. Premik spremeni pomen.
  particle-after-focus: $1 stoji takoj za besedami, ki jih poudarja. Premik spremeni pomen.
  marker-before-verb: $1 stoji pred glagolom in pove, kdaj dejanje poteka ali kako daleč je.
  marker-after-verb: $1 sledi glagolu in pove, ali je dejanje končano, v teku ali šele pred nami.
  response-first: Pozdrav, odziv ali kratek odgovor stoji na začetku, zunaj stavka, ki sledi.
  address-first: Ogovor na začetku pritegne poslušalčevo pozornost. Ime stoji zunaj samega stavka.
  address-last: Ime ogovorjenega lahko dodamo na koncu, ko je sporočilo že celo.
  courtesy-before-verb: Vljudnostna beseda stoji pred glagolom in prošnjo omili že na začetku.
  courtesy-last: Vljudnostna beseda na koncu naredi vso poved vljudno.
  tag-last: Kratko vprašanje na koncu vabi poslušalca, naj pritrdi.
  aside-after-phrase: Vrivek sledi besedam, na katere se nanaša. Poved bi bila popolna tudi brez njega.
  fragment-alone: Kratek odgovor ali vzklik ne potrebuje celega stavka. Ostalo je razvidno iz okoliščin.
  linker-first: Vezna beseda začenja stavek in pokaže, kako je povezan s preostankom povedi.
  linker-last: Vezna beseda končuje stavek in ga v celoti poveže s preostankom povedi.
  linker-between-clauses: Ta beseda povezuje dva enakovredna stavka in stoji med njima. Vsak ohrani svoj besedni red.
  linker-opens-sentence: Vezna beseda na začetku poveže trditev s tem, kar je bilo povedano prej.
  linker-after-subject: Ta vezna beseda stoji znotraj stavka, za osebo ali stvarjo, o kateri govorimo.
  linker-after-verb: Ta vezna beseda ne začenja stavka, ampak sledi glagolu.
  linker-before-verb: Ta vezna beseda stoji pred dejanjem ali opisom, ki ga uvaja.
  linker-takes-first-place: $1 zaseda prvo mesto v stavku, zato takoj sledi glagol.
  correlative-opens-main: $1 se naveže na prejšnji stavek in uvede to, kar iz njega sledi.
  relative-word-first: Beseda, ki kaže nazaj na samostalnik, začenja oziralni stavek, ne glede na svojo vlogo v njem.
  opener-first: $1 začenja stavek, ne glede na svojo vlogo v njem, in s seboj potegne pripadajoče besede.
  relative-after-noun: Najprej poimenujemo osebo ali stvar. Sledi stavek, ki jo opisuje.
  relative-before-noun: Najprej pride ves opisni stavek, sledi pa samostalnik, ki ga opisuje.
  clause-before-main: Stavek, ki podaja ozadje, stoji spredaj in pripelje do glavne misli.
  clause-after-main: Najprej pride glavna misel, ta stavek pa jo nato pojasni ali dopolni.
  content-before-verb: Kar kdo reče, misli ali želi, stoji spredaj, glagol, ki o tem poroča, pa sledi.
  content-after-verb: Kar kdo reče, misli ali želi, sledi glagolu, ki to uvaja.
  quotative-after-quote: $1 zaključi navedene besede ali misli kot nekakšen izgovorjen narekovaj.
  converb-before-main: Ta glagol končuje stavek v vezni obliki, ki napove, da glavno dejanje šele sledi.
  infinitive-last: Nedoločnik končuje svojo zvezo in stoji za vsemi besedami, ki spadajo k njemu.
  infinitive-first: Ta glagolska oblika ne potrebuje lastnega osebka. Začenja svojo zvezo, podrobnosti pa sledijo.
  reporting-verb-after-quote: Za navedenimi besedami stoji glagol rekanja pred govorcem.
  subject-after-particle: Besedi $1 ne more takoj slediti glagol. Prej pride osebek, kot samostalnik ali pripet zaimek.
  verb-after-clitics: Najprej zasedejo svoje stalno mesto kratke, nenaglašene besede, glagol pa jim sledi.
  adjective-before-noun: Pridevnik stoji pred svojim samostalnikom.
  adjective-after-noun: Najprej pride samostalnik, sledi pa beseda, ki ga opisuje.
  word-before-noun: $1 stoji pred samostalnikom, h kateremu spada.
  word-after-noun: $1 sledi samostalniku, h kateremu spada.
  word-before-word: Kadar nastopata skupaj, stoji $1 pred $2.
  owner-before-thing: Najprej poimenujemo lastnika, nato to, kar mu pripada.
  owner-after-thing: Najprej poimenujemo stvar, nato povemo, čigava je.
  definite-known: $1 kaže, da poslušalec ve, za katero osebo ali stvar gre.
  indefinite-new: $1 uvaja osebo ali stvar, ki je poslušalec še ne pozna.
  definite-ending: Da gre za nekaj določenega in znanega, pokaže končnica, ne posebna beseda.
  definite-for-general: Samostalnik, ki pomeni celo vrsto stvari ali pojem na splošno, ima določno obliko.
  definite-repeated: Kadar je samostalnik določen, je tako označena tudi beseda, ki ga opisuje.
  no-article: Samostalnik nima člena, kadar poimenuje vlogo, snov ali vrsto, ne pa določene stvari.
  partitive-amount: $1 označuje nedoločeno količino nečesa, ne celote.
  article-agrees: Člen se po obliki ujema s svojim samostalnikom.
  adjective-agrees: Pridevnik se po obliki ujema z osebo ali stvarjo, ki jo opisuje.
  adjective-ending-after: Končnica pridevnika je odvisna od tega, kar stoji pred njim; tu je to $1.
  adjective-is-verb: Pridevnik lahko sam deluje kot glagol, zato ne potrebuje glagola biti.
  word-agrees-with: $1 se ravna po besedi $2 in se spreminja skupaj z njo.
  noun-gender: Beseda $1 ima $2, besede ob njej pa se morajo s tem ujemati.
  noun-class-agrees: Samostalnik $1 spada v določen razred, besede, ki se nanj nanašajo, pa dobijo oznako tega razreda.
  things-plural-as-singular: Ob množini, ki poimenuje stvari in ne ljudi, ujemajoče se besede ostanejo v ednini.
  plural-form: Gre za več oseb ali stvari, zato je beseda v množini.
  plural-with: $1 kaže, da gre za več kot eno osebo ali stvar.
  word-never-changes: V tej rabi ima $1 vedno isto obliko in se ne prilagaja drugim besedam.
  doubling: Podvojitev besede lahko izraža raznolikost ali ponavljanje, pomen pa lahko tudi okrepi ali omili.
  singular-after-number: Količino pove že števnik ali količinski izraz, zato samostalnik ostane v ednini.
  number-takes-form: Ob besedi $1 ima to, kar štejemo ali merimo, obliko, ki se imenuje $2.
  dual-for-two: Za natanko dve osebi ali stvari obstaja posebna oblika, drugačna od množine.
  classifier-needed: Kadar kaj štejemo ali na kaj kažemo, dodamo števno besedo, na primer $1.
  classifier-for-noun: "Vsaka vrsta stvari ima svojo števno besedo: $1 spada k besedi $2."
  preposition-takes-case: Za besedo $1 imajo samostalnik in besede ob njem obliko, ki se imenuje $2.
  postposition-takes-case: $1 sledi svojemu samostalniku, ta pa ima obliko, ki se imenuje $2.
  verb-takes-case: Oseba ali stvar, ki dopolnjuje besedo $1, ima obliko, ki se imenuje $2. Zapomnite si oboje skupaj.
  subject-case: Osebek ima obliko, ki se imenuje $1 in pokaže njegovo vlogo, kjer koli stoji.
  object-case: Oseba ali stvar, ki jo dejanje zadeva, ima obliko, ki se imenuje $1.
  receiver-case: Oseba, ki ji kaj damo, pokažemo ali povemo, ima obliko, ki se imenuje $1.
  owner-case: Tisti, ki mu kaj pripada, ima obliko, ki se imenuje $1.
  experiencer-case: Oseba, ki nekaj čuti, potrebuje ali ima, dobi obliko, ki se imenuje $1.
  complement-case: Ob tem glagolu ima to, kar kdo je ali postane, obliko, ki se imenuje $1.
  location-case: Kje kaj je ali se dogaja, povemo z obliko, ki se imenuje $1.
  destination-case: Kam vodi premikanje, povemo z obliko, ki se imenuje $1.
  source-case: Kje se kaj začne ali od kod prihaja, povemo z obliko, ki se imenuje $1.
  means-case: Orodje, prevozno sredstvo ali spremstvo ima obliko, ki se imenuje $1.
  time-case: Tak časovni izraz ima obliko, ki se imenuje $1.
  negation-case: V zanikanem stavku ima to, česar ni ali kar zanikamo, obliko, ki se imenuje $1.
  address-form: Ime ali naziv ima posebno obliko, kadar osebo pokličemo ali ogovorimo.
  specific-object-marked: Predmet je označen, kadar gre za točno določenega, in neoznačen, kadar gre za katerega koli.
  animate-object: Predmet, ki je oseba ali žival, je označen drugače kot predmet, ki je stvar.
  whole-or-partial-object: Oblika predmeta pokaže, ali ga dejanje zajema v celoti ali pa je delno oziroma nedokončano.
  ergative-doer: Pri takem glagolu je vršilec končanega dejanja posebej označen.
  topic-marker: $1 označuje temo povedi. Preostanek o njej nekaj pove.
  subject-marker: "$1 označuje osebek: tistega, ki deluje, obstaja ali ga opisujemo."
  object-marker: "$1 označuje predmet: osebo ali stvar, ki jo dejanje zadeva."
  receiver-marker: $1 označuje osebo, ki kaj prejme ali za katero kaj storimo.
  place-marker: $1 označuje, kje kdo ali kaj je.
  action-place-marker: $1 označuje, kje dejanje poteka, ne pa, kje kaj zgolj je.
  destination-marker: $1 označuje, kam vodi premikanje.
  source-marker: $1 označuje, kje se kaj začne ali od kod prihaja.
  time-marker: $1 označuje čas, ko se kaj zgodi.
  means-marker: $1 označuje orodje, prevozno sredstvo ali način.
  position-noun: $1 poimenuje položaj in skupaj s samostalnikom pove, kje natančno kaj je.
  modifier-linker: $1 povezuje opis z besedo, ki jo opisuje.
  possession-with: $1 povezuje lastnika s tem, kar mu pripada.
  possessive-ending: Končnica pri stvari pokaže, čigava je.
  possessive-agrees: Svojilna beseda se ujema s stvarjo, ki komu pripada.
  own-possessive: Kadar je lastnik osebek istega stavka, uporabimo $1.
  ezafe-link: Vezni samoglasnik poveže samostalnik z opisom ali lastnikom, ki sledi.
  construct-state: Samostalnika tvorita verigo, v kateri stvar stoji pred lastnikom. Člen ima lahko samo zadnji.
  pronoun-in-word: Zaimek tu ne stoji samostojno, ampak je vgrajen v drugo besedo.
  pronoun-repeats-noun: $1 kaže na osebo ali stvar, ki je omenjena tudi drugje v povedi. V tej zvezi uporabimo oboje.
  reflexive-verb: V tem pomenu stoji ob glagolu $1, ki kaže nazaj na osebek.
  inclusive-we: "Oboje pomeni govorčevo skupino: $1 ogovorjenega vključuje, $2 pa ne."
  verb-agrees: Glagol se po obliki ujema z osebkom.
  verb-agrees-gender: Ta glagolska oblika kaže tudi spol osebka.
  verb-agrees-with-object: V tej zvezi se glagol ujema s predmetom, ne z vršilcem.
  verb-form-after: Za besedo $1 ima glagol obliko, ki se imenuje $2.
  verb-form-before: Pred besedo $1 ima glagol obliko, ki se imenuje $2.
  plain-verb-with: Glagol ob besedi $1 ostane v osnovni obliki, brez dodatkov.
  one-verb-changes: Osebo in čas kaže samo en glagol v zvezi. Drugi ima stalno obliko.
  verb-linker: $1 povezuje glagol z besedo, od katere je odvisen.
  auxiliary-forms-tense: Pomožni glagol $1 skupaj z glavnim glagolom tvori obliko, ki se imenuje $2.
  auxiliary-choice: "Vsak glagol ima v pretekliku svoj pomožni glagol: $1 zahteva $2."
  helper-carries-tense: Pri vprašanju in zanikanju potrebujemo pomožni glagol $1, ki namesto glavnega glagola izraža čas.
  negative-verb: "$1 je nikalni glagol: opravlja vlogo glagola in hkrati zanika."
  negative-in-verb: Zanikanje je vgrajeno v glagol, zato posebna beseda ni potrebna.
  negative-concord: Sama beseda $1 za zanikanje ne zadošča. Zanikan mora biti tudi glagol.
  single-negative: Stavek zanika že $1, zato druge nikalnice ne dodamo.
  split-verb: $1 je en glagol iz dveh delov, ki lahko v stavku stojita narazen.
  light-verb: $1 skupaj z drugo besedo tvori en glagol. Pomen nosi druga beseda.
  compound-verb-nuance: Za drugim glagolom $1 izgubi svoj pomen in izraža dovršenost, smer ali to, komu dejanje koristi.
  perfective-for-whole: Ta glagolska oblika prikaže dejanje kot enkratno, zaključeno celoto.
  imperfective-for-ongoing: Ta glagolska oblika prikaže, da dejanje traja ali se ponavlja, ne glede na njegov konec.
  perfect-for-result: Ta oblika se ozira na nekaj, kar se je zgodilo in je pomembno še zdaj.
  present-for-habit: Ta glagolska oblika pove, kaj se redno dogaja ali velja na splošno.
  present-for-future: Sedanjik izraža prihodnost, kadar je čas razviden iz preostanka povedi.
  present-for-continuing: Kar se je začelo prej in še traja, izrazimo s sedanjikom.
  perfect-for-continuing: Kar se je začelo prej in še traja, izrazimo s perfektom, ne s sedanjikom.
  tense-matches-time: Glagolski čas se mora ujemati s časom, ki ga določa preostanek povedi.
  new-situation: "$1 kaže, da so se razmere spremenile: zdaj je drugače kot prej."
  lasting-state: $1 izraža stanje, ki traja še po dejanju, ki ga je povzročilo.
  subjunctive-for-unreal: Glagol ima posebno obliko, kadar ne navaja dejstva, ampak željo, dvom ali nekaj namišljenega.
  hearsay-form: Ta glagolska oblika kaže, da govorec tega ni videl, ampak je to slišal ali tako sklepa.
  linking-verb-form: Oblika $1 poveže to dejanje z naslednjim glagolom, ki izraža čas za oba.
  motion-verb-kind: Glagoli premikanja se ločijo po načinu potovanja ali po tem, ali gre za eno pot ali več. Tu potrebujemo $1.
  actor-voice: Ta glagolska oblika postavi v središče povedi vršilca.
  object-voice: Ta glagolska oblika postavi v središče povedi osebo ali stvar, ki jo dejanje zadeva.
  transitive-pair: $1 uporabimo, kadar se kaj zgodi samo od sebe, $2 pa, kadar to kdo povzroči.
  be-for-identity: $1 poveže osebo ali stvar s tem, kdo ali kaj je.
  be-for-state: $1 pove, v kakšnem stanju ali kje je oseba ali stvar, ne pa, kaj je.
  animate-or-thing: Za živa bitja uporabimo $1, za stvari pa $2.
  vowel-harmony: Samoglasnik v končnici ali členku se prilagodi samoglasnikom pred njim.
  form-by-next-sound: Obliko $1 izberemo glede na prvi glas naslednje besede.
  form-by-previous-sound: Obliko $1 izberemo glede na zadnji glas pred njo.
  stem-changes: $1 se spreminja tudi v osnovi, ne le na koncu, zato si zapomnite vsako obliko posebej.
  contraction: Ko se srečata $1 in $2, se zlijeta v eno besedo.
  polite-you: Z besedo $1 koga ogovorimo spoštljivo, na primer neznanca ali starejšega.
  polite-ending: $1 izraža vljudnost do ogovorjenega, pomena pa ne spremeni.
  honorific-form: $1 izraža spoštovanje do osebe, o kateri govorimo. Zase tega ne uporabljamo.
  humble-form: $1 skromno govori o lastni strani in s tem izkazuje spoštovanje drugemu.
  kin-term-as-pronoun: Ljudi imenujemo z besedo, ki ustreza njihovi starosti in medsebojnemu odnosu; tu je to $1.
  subject-in-verb: Že oblika glagola pove, za koga gre, zato osebni zaimek dodamo le za poudarek.
  left-unsaid: Kar je razvidno iz okoliščin, ostane neizrečeno.
  no-verb-be: Glagol biti tu ni potreben. Dovolj je, da oba dela postavimo skupaj.
  time-from-context: Glagol se ne spreminja po času. Kdaj se kaj zgodi, povedo časovni izrazi ali okoliščine.
  impersonal-no-subject: Ta stavek opisuje dogajanje brez vršilca, zato nima osebka.
  no-linker-needed: Stavka preprosto stojita drug ob drugem. Kako sta povezana, pokažeta vrstni red in smisel.
  verb-singular-before-subject: Glagol pred osebkom ostane v ednini, ne glede na število. Ujema se samo v spolu.
  number-opposite-gender: Števniki od tri do deset imajo ob samostalniku moškega spola žensko končnico, ob samostalniku ženskega spola pa je nimajo.
  subjunctive-for-future: Za besedo $1 prihodnji dogodek izrazimo s konjunktivom, ne z navadnim sedanjikom ali prihodnjikom.
  form-of-word: "$1 ima za to rabo posebno obliko: $2."
  person-ending-on: Končnico, ki pove, za koga gre, tu dobi beseda $1.
  subject-as-owner: V takem stavku je osebek označen kot lastnik, glagol pa dobi ustrezno svojilno končnico.
  neutral-degree-word: Sam pridevnik nakazuje primerjavo. $1 iz njega naredi navadno trditev in ne pomeni nujno zelo.
  sums-up-before-verb: $1 povzame vse prej omenjene osebe, stvari ali primere in stoji pred glagolom.
  result-reachable: $1 med dejanjem in njegovim rezultatom pove, ali je rezultat dosegljiv.
  verb-partner-position: Predpona ali beseda, ki z glagolom tvori celoto, navadno stoji tik pred njim. Ob zanikanju, poudarjeni besedi ali velevanju gre za glagol.
  verb-marks-definite-object: "Glagol ima dva niza končnic: enega ob določnem predmetu, drugega ob vseh drugih predmetih ali brez predmeta."
  word-needed: Brez besede $1 ta zveza ni popolna.
  word-not-needed: Vse povedo že druge besede, zato je $1 odveč.
  fixed-pair: "$1 in $2 nastopata v paru: eno zahteva drugo."
  fixed-expression: $1 je stalna zveza. Zapomnite si jo v celoti in ne spreminjajte besed ali njihovega vrstnega reda.
  verb-takes-preposition: $1 se s svojim dopolnilom veže z besedo $2. Zapomnite si oboje skupaj.
  verb-takes-direct-object: $1 se s predmetom veže neposredno, brez vmesne besede.
  word-for-this-sense: Ta pomen zahteva $1. Podobni izraz $2 se uporablja v drugih primerih.
  form-needed: Ta zveza zahteva obliko, ki se imenuje $1.
  form-matches-speaker: Ta beseda je odvisna od tega, kdo govori, na primer moški ali ženska.
  form-matches-listener: "Oblika mora ustrezati ogovorjenim: njihovemu spolu, številu in temu, kako dobro jih poznamo."
  negation-with: $1 zanika tako vrsto stavka.
  negation-around-verb: "Zanikanje ima dva dela: $1 stoji pred glagolom, $2 pa za njim."
  question-with: Če dodamo $1, trditev postane vprašanje, na katero odgovorimo z da ali ne.
  question-by-intonation: Vprašanje ima lahko enak besedni red kot trditev. Prepoznamo ga le po intonaciji ali vprašaju.
  question-by-alternatives: Vprašamo tako, da skupaj ponudimo trdilno in nikalno obliko, na primer $1.
  have-with: "$1 pove, da kdo kaj ima: lastnik je osebek, stvar pa predmet."
  have-as-existence: Da kdo kaj ima, povemo tako, da stvar obstaja pri lastniku ali zanj. Uporabimo $1.
  existence-with: $1 pove, da nekaj obstaja ali je nekje.
  absence-with: $1 pove, da nečesa ni ali da kdo tega nima.
  like-with: Ob besedi $1 je oseba, ki ima kaj rada, osebek, to, kar ima rada, pa predmet.
  liked-thing-is-subject: Ob besedi $1 je osebek stvar, ki je komu všeč ali si je kdo želi, ne oseba, ki to čuti.
  want-with: $1 pove, kaj kdo želi imeti ali storiti.
  command-form: Kaj naj kdo stori, povemo z velelnikom. Ogovorjenega ni treba poimenovati.
  negative-command-with: Kadar komu rečemo, naj česa ne počne, uporabimo $1.
  suggestion-with: $1 izraža predlog, da bi kaj storili skupaj.
  ability-with: $1 pove, da kdo kaj zmore.
  skill-or-possibility: $1 uporabimo za naučeno spretnost, $2 pa za to, kar dopuščajo okoliščine.
  past-with: $1 kaže, da se je dejanje že zgodilo.
  past-negation-with: Da se kaj ni zgodilo, povemo z besedo $1.
  future-with: $1 kaže, da se bo dejanje šele zgodilo.
  plan-with: $1 prikaže dejanje kot nekaj, kar kdo namerava storiti.
  progressive-with: $1 kaže, da dejanje v času, o katerem govorimo, ravno poteka.
  simple-form-for-progress: Navadna glagolska oblika izraža tudi dejanje, ki ravno poteka. To lahko pojasni časovni izraz.
  adverb-with: $1 iz lastnosti naredi način, kako kaj počnemo.
  comparative-with: $1 kaže, da ima eden več neke lastnosti kot drugi.
  than-with: $1 označuje, s čim kaj primerjamo.
  superlative-with: $1 označuje tistega, ki ima največ neke lastnosti.
  equality-with: $1 pove, da imata dve osebi ali stvari neko lastnost v enaki meri.
  necessity-with: $1 pove, da je nekaj treba storiti.
  advice-with: $1 prikaže dejanje kot priporočljivo, ne kot dolžnost.
  reason-with: $1 označuje vzrok. Drugi del pove, kaj ta vzrok pojasnjuje.
  contrast-with: $1 poveže dve misli, kadar druga nasprotuje temu, kar nakazuje prva.
  consequence-with: $1 vodi od dejstva k temu, kar iz njega sledi.
  request-with: $1 spremeni ukaz v vljudno prošnjo.
  experience-with: $1 se nanaša na to, ali se je komu kaj že kdaj v življenju zgodilo.
  already-with: $1 pove, da se je kaj do zdaj zgodilo, morda prej, kot smo pričakovali.
  still-with: $1 pove, da stanje ostaja nespremenjeno.
  not-yet-with: $1 uporabimo, kadar se kaj do zdaj ni zgodilo, a to še pričakujemo.
  that-clause-with: $1 iz cele trditve naredi to, kar kdo reče, misli ali ve.
  when-with: $1 z enim dogodkom določi čas, ko se zgodi drugi.
  relative-with: $1 poveže opisni stavek s samostalnikom in pomaga določiti, za koga ali kaj gre.
  relative-word-form: Oziralni zaimek se ujema z opisanim samostalnikom, sklon pa dobi glede na vlogo v svojem stavku.
  relative-by-verb-form: Z glagolsko obliko $1 lahko cel stavek opisuje samostalnik brez oziralnega zaimka.
  relative-correlative: $1 začenja opisni stavek, $2 pa v glavnem stavku kaže nanj.
  condition-with: $1 označuje pogoj, ki se lahko res izpolni. Drugi stavek pove posledico.
  unless-with: $1 označuje edini primer, v katerem glavna trditev ne bi veljala.
  as-long-as-with: $1 pove, da eno velja, dokler velja drugo.
  background-and-event: $1 kaže, kaj se je dogajalo, $2 pa dogodek, ki se je medtem zgodil.
  before-with: "$1 označuje poznejše dejanje: glavni dogodek se zgodi pred njim."
  after-with: $1 označuje dejanje, ki se konča prej. Glavni dogodek mu časovno sledi.
  purpose-with: "$1 označuje namen dejanja: cilj, ki ga kdo želi doseči."
  purpose-for-other-with: "$1 označuje namen z lastnim osebkom: nekdo nekaj stori, da bi se lahko zgodilo nekaj drugega."
  reported-tense-shifts: Kadar poročamo o tem, kar je bilo rečeno prej, se glagol pomakne za stopnjo v preteklost.
  reported-tense-stays: Poročani govor ohrani čas, ki ga je govorec prvotno uporabil.
  indirect-question-with: $1 označuje vprašanje, vstavljeno v drugo poved.
  indirect-question-order: Vprašanje znotraj druge povedi ima besedni red odvisnika, ne neposrednega vprašanja.
  ask-someone-with: $1 označuje dejanje, za katero koga prosimo ali mu ga naročimo.
  duration-with: $1 označuje, kako dolgo kaj traja.
  since-with: $1 šteje čas od začetka nečesa do zdaj.
  past-habit-with: $1 pove, kaj se je redno dogajalo v preteklosti, zdaj pa se morda ne več.
  start-stop-with: $1 ob dejanju pove, da se to začenja, nadaljuje ali končuje.
  become-with: $1 izraža prehod v novo stanje.
  passive-with: Z obliko $1 poved govori o tem, kaj se s kom ali čim zgodi. Vršilca ni treba omeniti.
  agent-with: $1 označuje vršilca, kadar poved govori o tistem, ki ga dejanje zadeva.
  people-in-general-with: $1 pove, kaj ljudje počnejo na splošno, ne da bi koga imenovali.
  possibility-with: $1 prikaže nekaj kot mogoče, ne kot gotovo.
  deduction-with: $1 označuje sklep, ki ga govorec izpelje iz okoliščin.
  seeming-with: $1 izraža vtis in ne trdi, da gre za dejstvo.
  too-much-with: $1 pove, da nekaj presega pravo mero.
  enough-with: $1 pove, da nekaj dosega potrebno mero.
  although-with: $1 priznava dejstvo, glavna trditev pa kljub njemu velja.
  unreal-condition-with: $1 označuje pogoj, ki je le namišljen in ne ustreza resničnosti.
  unreal-result-with: $1 kaže, kaj bi sledilo, če bi bilo drugače.
  past-form-for-unreal: Pretekla oblika tu ne izraža preteklosti, ampak odmik od resničnosti.
  wish-with: $1 izraža željo, da bi bilo drugače, kot je.
  unreal-past-with: $1 izraža namišljeno preteklost, ki se ni zgodila in je ni več mogoče spremeniti.
  should-have-with: $1 pove, kaj bi bilo takrat prav, in nakazuje, da se je zgodilo drugače.
  have-done-with: $1 kaže, da osebek delo naroči, opravi pa ga nekdo drug.
  causative-with: $1 kaže, da oseba ali stvar koga pripravi do dejanja.
  permission-with: $1 kaže, da kdo nekaj sme storiti.
  degree-result-with: $1 poveže visoko stopnjo nečesa z njeno posledico.
  the-more-with: $1 označuje eno spremembo, $2 pa drugo, ki poteka vzporedno z njo.
  in-step-with: $1 kaže, da se ena stvar spreminja vzporedno z drugo.
  earlier-past-with: $1 kaže, da se je to zgodilo že pred nekim drugim trenutkom v preteklosti.
  as-soon-as-with: $1 kaže, da en dogodek takoj sledi drugemu.
  until-with: $1 označuje mejo, do katere kaj traja.
  empty-negative: Ob besedi $1 ima glagol nikalnico, ki spada k zvezi in ničesar ne zanika.
  not-only-with: $1 pove, da prvo še ni vse, $2 pa doda še nekaj.
  either-or-with: $1 navaja možnosti, od katerih naj velja ena.
  neither-nor-with: Z besedo $1 po vrsti izključimo vsako od navedenih možnosti.
  whose-with: $1 opiše osebo ali stvar z nečim, kar ji pripada.
  where-clause-with: $1 opiše kraj s tem, kar se tam dogaja.
  extra-information: Ta del mimogrede doda podatek. Tudi brez njega vemo, za koga ali kaj gre.
  instead-with: $1 označuje to, kar opustimo v prid nečemu drugemu.
  without-doing-with: $1 označuje dejanje, ki se ob glavnem dejanju ne zgodi.
  preference-with: $1 primerja dve možnosti in pokaže, katera ima prednost.
  hearsay-with: $1 prenaša, kar se govori ali domneva, ne da bi za to jamčili.
  demand-takes-form: Kar kdo priporoča ali zahteva, še ni dejstvo, zato ima glagol obliko, ki se imenuje $1.
  whereas-with: $1 postavi dve dejstvi drugo ob drugo, da se pokaže razlika.
  despite-with: $1 označuje oviro, ki ne spremeni izida.
  even-if-with: $1 uvaja zamišljen primer, v katerem bi izid ostal enak.
  single-out-with: "$1 poudari en del povedi: prav ta in noben drug."
  lead-up-with: Del z besedo $1 vzbudi pričakovanje, preostanek povedi pa prinese bistvo.
  no-matter-with: "$1 pušča stopnjo ali izbiro odprto: izid je v vsakem primeru enak."
  whether-or-not-with: $1 zajame obe možnosti in pove, da nobena ne spremeni izida.
  mixed-condition: Pogoj opisuje drugačno preteklost, posledica pa pove, kako bi bilo zdaj.
  past-deduction-with: Z izrazom $1 iz tega, kar vemo zdaj, sklepamo, kaj se je verjetno zgodilo prej.
  accompanying-with: $1 označuje dejanje ali stanje, ki spremlja glavno dejanje.
  shared-subject: Ta kratki stavek nima lastnega osebka. Deli si ga z glavnim glagolom.
  action-as-noun-with: $1 izraža dejanje kot samostalnik, zato je to lahko osebek ali predmet.
  formal-link-with: Z izrazom $1 uradno navedemo razlog za trditev ali zadevo, na katero se nanaša.
  tendency-with: $1 pove, da se kaj dogaja pogosto, ne pa nujno vedno.
  partial-denial-with: $1 zanika le del trditve ali eno njeno razlago. Ostalo lahko še vedno drži.
  provided-with: "$1 postavlja pogoj: dogovor velja le, če je ta izpolnjen."
  in-case-with: $1 označuje nekaj, kar bi se lahko zgodilo in na kar se je dobro pripraviti.
  otherwise-with: $1 uvaja to, kar se bo zgodilo, če pravkar omenjenega ne storimo.
  only-after-with: $1 poudarja, da se kaj zgodi šele takrat in nič prej.
  as-if-with: $1 primerja položaj z drugim, ki je le namišljen.
  just-as-with: "$1 potegne vzporednico: kar velja v enem primeru, velja tudi v drugem."
  let-alone-with: "$1 poveže dva primera: če je vprašljiv že prvi, drugi sploh ne pride v poštev."
  far-from-with: $1 zavrne opis in nakaže, da je resnici bližje nasprotno.
  not-so-much-with: $1 pretehta dva opisa in enega opusti v prid natančnejšemu.
  double-negative: Zanikanji se tu izničita, nastane pa previdna ali poudarjena trditev.
  understatement-with: $1 pove stvar zadržano, poslušalec pa naj razume nekaj veliko močnejšega.
  rhetorical-question: To vprašanje ne pričakuje odgovora. Misel poudari z namigom, da je odgovor očiten.
  parallel-halves: Obe polovici sta zgrajeni enako, zato besede, po katerih se razlikujeta, izstopajo.
  formal-duty-with: V uradnih besedilih $1 določa, kaj je kdo dolžan storiti.
  formal-right-with: V uradnih besedilih $1 določa, do česa je kdo upravičen.
  remote-condition-with: $1 uradno uvaja primer, ki je malo verjeten, a mogoč.
  extent-with: $1 se nanaša na to, koliko kaj drži, ne na to, ali sploh drži.
  deny-inference-with: $1 dejstva ne zanika, zavrne pa sklep, ki bi ga kdo lahko izpeljal iz njega.
  soften-with: $1 trditev omili in pusti prostor za sogovornikovo mnenje.
  tactful-refusal-with: $1 zavrnitev izrazi z obžalovanjem ali jo pripiše okoliščinam, ne pomanjkanju volje.
  literary-form: $1 spada v uradni ali književni jezik. V vsakdanjem govoru se uporablja preprostejša oblika.
  foreshadow-with: $1 iz trenutka v preteklosti napoveduje to, kar je šele sledilo.
  nested-clauses: En stavek je vložen v drugega. Vsak ohrani svoj besedni red in deluje kot en člen večjega stavka.
  were-it-not-with: Z izrazom $1 nekaj odmislimo in tako pokažemo, da je bilo prav to odločilno.
  on-the-verge-with: $1 nas postavi v trenutek, tik preden se kaj zgodi.
  nearly-with: $1 pove, da se je nekaj skoraj zgodilo, a se ni.
  repeat-left-out: Besede, ki bi se le ponovile, izpustimo. Poslušalec jih dopolni iz druge polovice.
  stand-in-word: $1 nadomešča že izrečene besede, da jih ni treba ponavljati.
  former-latter-with: $1 kaže na prvo od dveh omenjenih stvari, $2 pa na drugo.
  respectively-with: "$1 po vrsti poveže dva seznama: prvo s prvim, drugo z drugim."
  concede-return-with: $1 nekaj prizna, $2 pa vodi nazaj k temu, kar želi govorec zares povedati.
  all-the-more-with: $1 pove, da zaradi določenega razloga nekaj velja še bolj.
