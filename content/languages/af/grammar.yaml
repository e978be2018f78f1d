labels:
  DEFINITE: die
  INDEFINITE: ’n, onbepaald
  SINGULAR: enkelvoud
  PLURAL: meervoud
  DUAL: vorm vir twee
  MASCULINE: manlik
  FEMININE: vroulik
  NEUTER: onsydig
  COMMON_GENDER: gemeenslagtig
  ANIMATE: lewend
  INANIMATE: leweloos
  NOUN_CLASS: naamwoordklas
  CLASSIFIER: maatwoord
  FIRST_PERSON: eerste persoon
  SECOND_PERSON: tweede persoon
  THIRD_PERSON: derde persoon
  INCLUSIVE: jy ingesluit
  EXCLUSIVE: jy uitgesluit
  SUBJECT: onderwerp
  OBJECT: voorwerp
  TOPIC: tema
  FOCUS: fokus
  EMPHASIS: nadruk
  CONTRAST: teenstelling
  NOMINATIVE: nominatief
  ACCUSATIVE: akkusatief
  GENITIVE: genitief
  DATIVE: datief
  INSTRUMENTAL: instrumentalis
  LOCATIVE: lokatief
  PREPOSITIONAL: voorsetselnaamval
  ABLATIVE: ablatief
  VOCATIVE: aanspreekvorm
  PARTITIVE: partitief
  ERGATIVE: doenervorm
  OBLIQUE: verboë vorm
  COMITATIVE: saam met
  ABESSIVE: sonder
  INESSIVE: binne-in
  ELATIVE: uit
  ILLATIVE: tot in
  ADESSIVE: op, by
  ALLATIVE: na … toe
  SUPERESSIVE: op
  SUBLATIVE: tot op
  DELATIVE: van af, oor
  ESSIVE: as
  TRANSLATIVE: verander in
  TERMINATIVE: tot by
  POSSESSIVE: besitsvorm
  CONSTRUCT: gekoppelde naamwoordvorm
  EZAFE: verbindingsklinker
  PRESENT: teenwoordige tyd
  PAST: verlede tyd
  FUTURE: toekomende tyd
  PERFECT: voltooide tyd
  PAST_PERFECT: vroeëre verlede
  IMPERFECT: voortdurende verlede
  AORIST: eenvoudige verlede
  PROGRESSIVE: aan die gang
  HABITUAL: gewoonte
  PERFECTIVE: afgehandel
  IMPERFECTIVE: voortdurend of herhaald
  EXPERIENTIAL: vorige ervaring
  RESULTATIVE: resultaat
  DURATIVE: blywende toestand
  CHANGE_OF_STATE: nuwe situasie
  DIRECTIONAL: rigting
  INDICATIVE: indikatief
  SUBJUNCTIVE: subjunktief
  CONDITIONAL: voorwaardelik
  IMPERATIVE: bevel
  JUSSIVE: jussief
  OPTATIVE: wens
  VOLITIONAL: voorneme
  NECESSITATIVE: noodsaak
  POTENTIAL: kan
  EVIDENTIAL: gehoor of afgelei
  PRESUMPTIVE: vermoede
  INFINITIVE: infinitief
  SUPINE: supinum
  STEM: stam
  PARTICIPLE: deelwoord
  GERUND: gerundium
  CONVERB: verbindende werkwoordvorm
  VERBAL_NOUN: handelingsnaamwoord
  ATTRIBUTIVE: beskrywende vorm
  ADVERBIAL: bywoordvorm
  PASSIVE: lydende vorm
  CAUSATIVE: laat doen
  REFLEXIVE: wederkerend
  RECIPROCAL: mekaar
  APPLICATIVE: vir iemand gedoen
  ACTOR_VOICE: doener in fokus
  OBJECT_VOICE: voorwerp in fokus
  LOCATIVE_VOICE: doel in fokus
  COMPARATIVE: meer
  SUPERLATIVE: mees
  FAMILIAR: informeel
  POLITE: beleef
  HONORIFIC: eerbiedig
  HUMBLE: nederig
  SOFTENER: versagtende woord
  QUESTION: vraag
  RELATIVE: wat, wie
  LINKER: verbindingswoord
  QUOTATIVE: aanhalingswoord
  NOMINALIZER: vorm ’n naamwoord
  NEGATIVE: ontkenning
  AUXILIARY: hulpwerkwoord
  COPULA: wees
  PLACEHOLDER: plekhouer
  IMPERSONAL: onpersoonlik
  PARTICLE: partikel
  PART: ander deel
notes:
  subject-first: Die onderwerp staan gewoonlik voor in sy sin, sodat die hoorder dadelik weet wie of wat bedoel word.
  subject-before-verb: "Die onderwerp kom voor die werkwoord: eers wie of wat, dan wat hulle doen."
  subject-after-verb-second: As die sin met iets anders begin, hou die werkwoord die tweede plek en skuif die onderwerp agter hom in.
  subject-after-verb: Die werkwoord word eerste genoem, en die onderwerp volg om te sê wie of wat bedoel word.
  subject-after-verb-in-question: In ’n vraag kom die onderwerp ná die werkwoord, of ná die hulpwerkwoord as daar een is.
  subject-before-complement: Noem eers die persoon of ding, en sê dan wat of hoe dit is.
  subject-after-complement: Die beskrywing kom eerste, en die persoon of ding wat beskryf word, volg daarna.
  new-subject-last: ’n Onderwerp wat vir die hoorder nuus is, word vir laaste gehou.
  existing-thing-after-verb: Om te sê dat daar iets is, kondig jy dit met die werkwoord aan en noem dan die ding.
  placeholder-subject: $1 vul die onderwerp se plek langs die werkwoord, maar verwys self na niks nie.
  verb-after-subject: "Die werkwoord volg op die onderwerp: sê wie of wat, en dan wat hulle doen of is."
  verb-second: In ’n hoofsin staan die werkwoord in die tweede plek, ongeag watter sinsdeel eerste kom.
  verb-last: Die werkwoord sluit sy sin af. Wie, wat, waar en wanneer kom almal daarvoor.
  verb-last-after: Ná $1 skuif die werkwoord na die einde van die bysin.
  verb-last-in-subclause: In ’n bysin gaan die werkwoord na die einde toe.
  verb-first: "Die sin begin gewoonlik met die werkwoord: eers wat gebeur, dan wie betrokke is."
  verb-first-no-subject: Hier word geen onderwerp genoem nie, dus kan die sin dadelik met die werkwoord begin.
  verb-first-after-clause: Die bysin vul die eerste plek, dus kom die hoofsin se werkwoord direk daarna.
  verb-first-in-question: ’n Werkwoord heel voor dui op ’n vraag wat met ja of nee beantwoord kan word.
  verb-first-in-command: ’n Opdrag begin met die werkwoord, sodat die hoorder dadelik weet wat om te doen.
  verb-after-question-word: Die deel met die vraagwoord kom eerste, en die werkwoord volg direk daarna.
  verb-after-opener: Die eerste sinsdeel gee die vertrekpunt, en die werkwoord volg om te sê wat gebeur.
  verb-after-linker: Die verbindingswoord lei die sin in, en die werkwoord volg soos in ’n gewone stelsin.
  verb-before-object: Die werkwoord kom eerste, en dan die woorde wat sy betekenis aanvul.
  verb-after-object: Die woorde wat die werkwoord se betekenis aanvul, kom eerste, en die werkwoord volg daarna.
  verb-before-clause: Die werkwoord kom eerste en lei die bysin in wat die gedagte voltooi.
  verb-before-new-subject: Wanneer ’n sin iemand of iets nuuts bekendstel, kom die werkwoord eerste en lei dit in.
  verb-before-subject-after: As die sin met $1 begin, skuif die werkwoord voor die onderwerp in.
  verb-first-in-condition: Die werkwoord heel voor wys dat hierdie bysin ’n voorwaarde is. ’n Voegwoord is nie nodig nie.
  verb-after-experiencer: Eers kom die persoon wat iets voel, nodig het of besit, en dan die werkwoord.
  second-verb-last: Net die eerste deel van die werkwoord staan vroeg in die sin. Die res gaan na die einde toe.
  second-verb-follows: Die eerste werkwoord loop voor, en die deel wat sy betekenis aanvul, kom daarna.
  helper-before-verb: Die hulpwerkwoord kom voor die werkwoord wat die handeling noem.
  helper-after-verb: Die handeling word eerste genoem. Die hulpwerkwoord volg en voeg tyd, vermoë, noodsaak of houding by.
  main-verb-before-helper: Die werkwoord wat die handeling noem, kom voor die hulpwerkwoord.
  verbs-together: Die dele van die werkwoord staan langs mekaar en werk as ’n eenheid.
  verbs-in-time-order: "Werkwoorde in ’n reeks volg die gebeure: wat eerste gebeur, word eerste gesê."
  result-after-verb: Die handeling kom eerste, en die woord vir die resultaat of rigting volg daarna.
  object-after-verb: "Die voorwerp volg op die werkwoord: eers die handeling, dan wie of wat dit raak."
  object-before-verb: "Die voorwerp kom voor die werkwoord: eers wie of wat geraak word, dan die handeling."
  object-between-verbs: Die twee dele van die werkwoord vorm ’n raam, en die voorwerp kom binne-in.
  object-after-subject: Die een wat iets doen, word gewoonlik genoem voor die persoon of ding wat geraak word.
  object-after-receiver: Sê eers wie iets ontvang, en dan wat hulle ontvang.
  object-before-receiver: Noem eers die ding wat gegee word, en dan na wie of wat dit gaan.
  object-before-verb-with: $1 bring die voorwerp tot voor die werkwoord, wat dan sê wat daarmee gedoen word.
  receiver-before-object: Die ontvanger word genoem voor dit wat gegee, gewys of vertel word.
  receiver-after-object: Noem eers die ding, en dan die persoon na wie dit gaan.
  receiver-after-verb: Die persoon op wie die handeling gerig is, volg op die werkwoord.
  receiver-before-verb: Die persoon op wie die handeling gerig is, word voor die werkwoord genoem.
  pronoun-before-verb: ’n Kort, onbeklemtoonde voornaamwoord staan voor die werkwoord, selfs waar ’n naamwoord daarna sou kom.
  pronoun-attached-after-verb: By hierdie werkwoordvorm kom ’n kort voornaamwoord ná die werkwoord en sluit dit daarby aan.
  pronoun-early: ’n Kort voornaamwoord verwys na iets bekends, en kom dus vroeg, voor die nuwe besonderhede.
  clitic-second: Kort, onbeklemtoonde woorde kan nie ’n sin begin nie. Hulle kom direk ná die eerste woord of sinsdeel.
  clitic-cluster: Kort, onbeklemtoonde woorde sluit by die vorige woord aan en staan in ’n vaste volgorde.
  complement-after-verb: Wat iemand of iets is of word, volg op die werkwoord.
  complement-before-verb: Wat iemand of iets is of word, kom voor die werkwoord.
  complement-after-subject: Die beskrywing volg op die persoon of ding waaroor dit gaan.
  complement-first: Die sin begin met die beskrywing, want dit is die belangrikste wat die spreker wil sê.
  complement-after-object: Noem eers die voorwerp, en dan wat dit is, word of genoem word.
  topic-first: Die sin noem eers waaroor dit gaan, en sê dan iets daaroor.
  topic-before-comment: Die tema kom voor dit wat daaroor gesê word, selfs al skets ander woorde eers die agtergrond.
  subject-after-topic: Die tema gee die raamwerk, en die onderwerp noem dan wie of wat daarbinne ter sake is.
  focus-before-verb: Die nuwe of belangrikste inligting staan direk voor die werkwoord.
  verb-after-focus: Die werkwoord kom direk ná die woorde wat die hoofklem dra.
  focus-last: Wat reeds bekend is, kom vroeg, en die nuwe of belangrike deel word vir laaste gehou.
  emphasis-first: ’n Sinsdeel wat vorentoe geskuif word, kry nadruk of word teenoor iets anders gestel.
  experiencer-first: Die persoon wat iets voel, nodig het of besit, kom eerste, al is dit nie die grammatikale onderwerp nie.
  experiencer-before-verb: Die betrokke persoon word genoem voor die woord vir wat hy of sy voel, nodig het of besit.
  experiencer-after-verb: Eers kom die gevoel, behoefte of toestand, en dan die persoon wat daardeur geraak word.
  thing-after-experiencer: Die persoon word eerste genoem. Dan volg wat hy of sy het of nodig het, of waarvan hy of sy hou.
  doer-after-verb: Die doener volg op die werkwoord, selfs al gaan die sin oor iets anders.
  doer-before-verb: Die doener kom voor die werkwoord, selfs al is dit nie die grammatikale onderwerp nie.
  time-first: ’n Tydsbepaling kan die sin begin en so die agtergrond gee vir alles wat volg.
  time-before-verb: Noem eers die tyd, en sê dan wat gebeur of hoe sake staan.
  time-after-verb: Die tyd volg op die werkwoord, tensy dit vorentoe geskuif word om die agtergrond te gee.
  time-after-subject: Die tyd kom vroeg, direk ná die persoon of ding waaroor die sin gaan.
  time-before-place: As albei genoem word, kom die tyd gewoonlik voor die plek.
  frequency-before-verb: Kort woorde wat sê hoe dikwels iets gebeur en of dit al gebeur het, kom voor die hoofwerkwoord.
  frequency-after-verb: Kort woorde wat sê hoe dikwels iets gebeur en of dit al gebeur het, volg op die werkwoord wat die tyd aandui.
  duration-after-verb: Hoe lank of hoeveel keer iets gebeur, word ná die werkwoord gesê.
  place-first: ’n Plek kan die sin begin en so die agtergrond gee vir wat daar is of gebeur.
  place-after-verb: Die werkwoord kom eerste, en die plek volg om te sê waar, waarheen of waarvandaan.
  place-before-verb: Waar, waarheen of waarvandaan word voor die werkwoord gesê.
  place-before-time: "Die plek kom gewoonlik voor die tyd: eers waar, dan wanneer."
  place-after-subject: Noem eers die persoon of ding, en sê dan waar.
  destination-after-verb: Die plek waar iemand of iets beland, volg op die werkwoord, as die uitkoms van die handeling.
  manner-after-verb: Noem eers die handeling, en voeg dan by hoe, hoekom, hoeveel of saam met wie.
  manner-before-verb: Hoe, hoekom, hoeveel of saam met wie word voor die werkwoord gesê.
  manner-after-object: Die werkwoord en sy voorwerp bly bymekaar, en die omstandighede kom daarna.
  manner-after-subject: As die werkwoord weggelaat word, volg die woorde wat sê hoe, direk op die onderwerp.
  manner-first: ’n Oorsaak of omstandigheid kan die sin begin, as agtergrond vir wat volg.
  detail-before-description: Woorde wat ’n beskrywing meet of nader bepaal, kom voor die beskrywing.
  detail-after-description: Gee eers die beskrywing, en dan die woorde wat dit meet of nader bepaal.
  detail-between-verbs: Besonderhede van die handeling kom binne die raam wat die twee dele van die werkwoord vorm.
  coverb-before-verb: Die sinsdeel met $1 berei die weg voor, en kom dus voor die hoofhandeling of beskrywing.
  standard-before-adjective: Noem eers waarmee jy vergelyk, en dan die eienskap wat vergelyk word.
  standard-after-adjective: Noem eers die eienskap, en dan waarmee jy vergelyk.
  comparison-first: Wanneer twee dinge saam verander, begin elke helfte met die woorde wat meer of minder aandui.
  long-phrase-last: ’n Lang sinsdeel of ’n nagedagte kan tot aan die einde wag, sodat die kern van die sin bymekaar bly.
  question-word-first: Die vraagwoord staan voor in sy sin, sodat die hoorder dadelik weet wat gevra word.
  question-word-in-place: Die vraagwoord skuif nie vorentoe nie. Dit staan waar die antwoord sou staan.
  question-word-before-verb: Die vraagwoord staan direk voor die werkwoord, waar die hoofklem val.
  question-particle-first: $1 staan voor in die sin en maak dit ’n vraag.
  question-particle-last: $1 aan die einde dui ’n vraag aan. Die ander woorde hou hul gewone volgorde.
  question-particle-after-focus: $1 vorm ’n vraag en kom direk ná die woord waaroor gevra word.
  negation-before-verb: Die ontkenningswoord kom voor die werkwoord wat ontken word.
  negation-after-verb: Die ontkenningswoord kom ná die werkwoord wat die tyd aandui.
  negation-before-verb-in-subclause: In ’n bysin staan die ontkenningswoord voor die werkwoord.
  negation-before-denied: Die ontkenningswoord staan direk voor die deel wat ontken word.
  negation-after-denied: Noem eers die ding of eienskap, en ontken dit dan met die ontkenningswoord.
  negation-first: Die ontkenningswoord staan voor in die sin en ontken wat volg.
  negation-last: Die ontkenningswoord kom aan die einde en ontken wat daarvoor gesê is.
  verb-after-negation: Die ontkenningswoord loop voor, en die werkwoord wat ontken word, volg daarna.
  adverb-before-verb: ’n Kort woord wat die stelling beperk of kleur, kom voor die handeling of beskrywing.
  adverb-after-verb: ’n Kort woord wat die stelling beperk of kleur, volg op die werkwoord wat die tyd aandui.
  comment-first: ’n Woord wat die spreker se mening oor die hele stelling gee, kan heel voor staan.
  particle-first: $1 staan voor in die sin en dui aan watter soort boodskap kom.
  particle-second: $1 kan nie ’n sin begin nie. Dit volg op die eerste woord of sinsdeel.
  particle-last: $1 kom aan die einde en kleur alles wat daarvoor gesê is.
  particle-before-focus: $1 staan direk voor die woorde wat dit uitsonder. As jy dit skuif, verander die betekenis.
  particle-after-focus: $1 staan direk ná die woorde wat dit uitsonder. As jy dit skuif, verander die betekenis.
  marker-before-verb: $1 kom voor die werkwoord om te wys wanneer die handeling plaasvind of hoe ver dit gevorder het.
  marker-after-verb: $1 volg op die werkwoord om te wys of die handeling klaar is, aan die gang is of nog moet kom.
  response-first: ’n Groet, reaksie of kort antwoord kom eerste, los van die sin wat volg.
  address-first: Die hoorder se naam heel voor trek aandag. Die naam staan los van die sin self.
  address-last: Die hoorder se naam kan aan die einde bygevoeg word, wanneer die boodskap klaar is.
  courtesy-before-verb: Die beleefde woord kom voor die werkwoord en versag die versoek van die begin af.
  courtesy-last: ’n Beleefde woord aan die einde maak die hele sin hoflik.
  tag-last: ’n Kort vragie aan die einde nooi die hoorder om saam te stem.
  aside-after-phrase: ’n Terloopse opmerking volg op die woorde waaroor dit gaan. Die sin sou ook daarsonder volledig wees.
  fragment-alone: ’n Kort antwoord of uitroep hoef nie ’n volsin te wees nie. Die situasie sê die res.
  linker-first: Die verbindingswoord staan voor in sy sin en wys hoe dit by die res aansluit.
  linker-last: Die verbindingswoord sluit die bysin af en koppel dit as geheel aan die res van die sin.
  linker-between-clauses: Hierdie woord verbind twee gelyke sinne en staan tussen hulle. Elkeen hou sy eie woordorde.
  linker-opens-sentence: ’n Verbindingswoord aan die begin koppel hierdie sin aan wat vroeër gesê is.
  linker-after-subject: Hierdie verbindingswoord staan binne sy sin, ná die persoon of ding waaroor gepraat word.
  linker-after-verb: Hierdie verbindingswoord volg op die werkwoord in plaas daarvan om die sin te begin.
  linker-before-verb: Hierdie verbindingswoord kom voor die handeling of beskrywing wat dit inlei.
  linker-takes-first-place: $1 vul die eerste plek in sy sin, dus kom die werkwoord direk daarna.
  correlative-opens-main: $1 sluit by die voorafgaande bysin aan en lei in wat daaruit volg.
  relative-word-first: Die woord wat na die naamwoord terugverwys, staan voor in die beskrywende bysin, wat sy funksie daar ook al is.
  opener-first: $1 staan voor in die bysin, wat sy funksie daar ook al is, en bring die woorde saam wat daarby hoort.
  relative-after-noun: Noem eers die persoon of ding. Die bysin wat dit beskryf, volg daarna.
  relative-before-noun: Die hele beskrywende bysin kom eerste, en die naamwoord wat beskryf word, volg daarna.
  clause-before-main: Die bysin wat die agtergrond gee, kom eerste en lei na die hoofgedagte toe.
  clause-after-main: Die hoofgedagte kom eerste, en hierdie bysin volg om dit te verduidelik of aan te vul.
  content-before-verb: Wat iemand sê, dink of wil hê, kom eerste, en die werkwoord wat dit weergee, volg daarna.
  content-after-verb: Wat iemand sê, dink of wil hê, volg op die werkwoord wat dit inlei.
  quotative-after-quote: $1 sluit die woorde of gedagtes af wat weergegee word, soos ’n gesproke aanhalingsteken.
  converb-before-main: Hierdie werkwoord sluit sy sin in ’n verbindende vorm af, wat aandui dat die hoofhandeling nog kom.
  infinitive-last: Die infinitief sluit sy groep af, ná al die woorde wat daarby hoort.
  infinitive-first: Hierdie werkwoordvorm het nie ’n eie onderwerp nodig nie. Dit staan voor in sy groep, en die besonderhede volg.
  reporting-verb-after-quote: Ná aangehaalde woorde kom die werkwoord van sê voor die spreker.
  subject-after-particle: ’n Werkwoord kan nie direk op $1 volg nie. Die onderwerp kom eers, as naamwoord of aangehegte voornaamwoord.
  verb-after-clitics: Kort, onbeklemtoonde woorde neem eers hul vaste plek in, en die werkwoord kom daarna.
  adjective-before-noun: ’n Beskrywende woord staan voor sy naamwoord.
  adjective-after-noun: Die naamwoord kom eerste, en die woord wat dit beskryf, volg daarna.
  word-before-noun: $1 staan voor die naamwoord waarby dit hoort.
  word-after-noun: $1 volg op die naamwoord waarby dit hoort.
  word-before-word: As hulle saam gebruik word, kom $1 voor $2.
  owner-before-thing: Eers word die besitter genoem, en dan die besitting.
  owner-after-thing: Eers word die ding genoem, en dan wie s’n dit is.
  definite-known: $1 wys dat die hoorder weet watter persoon of ding bedoel word.
  indefinite-new: $1 stel iemand of iets bekend wat die hoorder nog nie ken nie.
  definite-ending: ’n Uitgang, en nie ’n aparte woord nie, wys dat ’n bepaalde, bekende een bedoel word.
  definite-for-general: ’n Naamwoord wat na ’n hele soort of ’n algemene begrip verwys, kry die bepaalde vorm.
  definite-repeated: As die naamwoord bepaald is, word die woord wat dit beskryf, ook as bepaald gemerk.
  no-article: ’n Naamwoord kry nie ’n lidwoord as dit ’n rol, stof of soort eerder as ’n bepaalde ding noem nie.
  partitive-amount: $1 dui ’n onbepaalde hoeveelheid van iets aan, en nie die geheel nie.
  article-agrees: Die lidwoord verander van vorm om by sy naamwoord te pas.
  adjective-agrees: ’n Beskrywende woord verander van vorm om te pas by die persoon of ding wat dit beskryf.
  adjective-ending-after: Die uitgang van ’n beskrywende woord hang af van wat daarvoor staan, hier $1.
  adjective-is-verb: ’n Beskrywende woord kan self as werkwoord optree, en het dus nie ’n woord vir “is” nodig nie.
  word-agrees-with: $1 kry sy vorm van $2, en verander saam met daardie woord.
  noun-gender: Die geslag van $1 is $2, en die woorde wat daarby hoort, moet daarmee ooreenstem.
  noun-class-agrees: Die naamwoord $1 behoort tot ’n klas, en woorde wat daarna verwys, kry daardie klas se merker.
  things-plural-as-singular: By ’n meervoud wat dinge en nie mense noem nie, bly die bypassende woorde in die enkelvoud.
  plural-form: Meer as een word bedoel, dus kry die woord sy meervoudsvorm.
  plural-with: $1 wys dat meer as een bedoel word.
  word-never-changes: In hierdie gebruik hou $1 een vorm en verander dit nie om by ander woorde te pas nie.
  doubling: Om ’n woord twee keer te sê, kan verskeidenheid aandui of die betekenis versterk of versag.
  singular-after-number: ’n Getal of hoeveelheidswoord sê reeds hoeveel, dus bly die naamwoord in die enkelvoud.
  number-takes-form: "By $1 kry dit wat getel of gemeet word, hierdie vorm: $2."
  dual-for-two: Presies twee mense of dinge het ’n eie vorm, wat van die meervoud verskil.
  classifier-needed: Om iets te tel of aan te wys, voeg jy ’n maatwoord soos $1 by.
  classifier-for-noun: "Elke soort ding het sy eie maatwoord: $1 hoort by $2."
  preposition-takes-case: "Ná $1 kry die naamwoord en die woorde wat daarby hoort, hierdie vorm: $2."
  postposition-takes-case: "$1 volg op sy naamwoord, en daardie naamwoord kry hierdie vorm: $2."
  verb-takes-case: "Die persoon of ding wat $1 aanvul, kry hierdie vorm: $2. Leer die twee saam."
  subject-case: "Die onderwerp kry ’n vorm wat sy funksie wys, waar dit ook al staan: $1."
  object-case: "Die persoon of ding wat deur die handeling geraak word, kry hierdie vorm: $1."
  receiver-case: "Die persoon vir wie iets gegee, gewys of vertel word, kry hierdie vorm: $1."
  owner-case: "Die een aan wie iets behoort, kry hierdie vorm: $1."
  experiencer-case: "Die persoon wat iets voel, nodig het of besit, kry hierdie vorm: $1."
  complement-case: "By hierdie werkwoord kry dit wat iemand is of word, dié vorm: $1."
  location-case: "Om te sê waar iets is of gebeur, gebruik jy hierdie vorm: $1."
  destination-case: "Om te sê waarheen ’n beweging lei, gebruik jy hierdie vorm: $1."
  source-case: "Om te sê waar iets begin of vandaan kom, gebruik jy hierdie vorm: $1."
  means-case: "Die gereedskap, vervoer of geselskap waarmee jy iets doen, kry hierdie vorm: $1."
  time-case: "Hierdie soort tydsbepaling kry dié vorm: $1."
  negation-case: "In ’n ontkennende sin kry dit wat ontbreek of ontken word, hierdie vorm: $1."
  address-form: ’n Naam of titel kry ’n spesiale vorm wanneer jy daardie persoon roep of aanspreek.
  specific-object-marked: ’n Voorwerp word gemerk as ’n bepaalde een bedoel word, en bly ongemerk as dit enigeen kan wees.
  animate-object: ’n Voorwerp wat ’n mens of dier is, word anders gemerk as een wat ’n ding is.
  whole-or-partial-object: Die voorwerp se vorm wys of die handeling die geheel raak, of gedeeltelik of onvoltooid is.
  ergative-doer: By hierdie soort werkwoord word die doener van ’n afgehandelde handeling spesiaal gemerk.
  topic-marker: $1 dui aan waaroor die sin gaan. Die res sê iets daaroor.
  subject-marker: "$1 dui die onderwerp aan: die een wat iets doen, bestaan of beskryf word."
  object-marker: "$1 dui die voorwerp aan: die persoon of ding wat deur die handeling geraak word."
  receiver-marker: $1 dui die persoon aan na wie iets gaan of vir wie iets gedoen word.
  place-marker: $1 dui aan waar iemand of iets is.
  action-place-marker: $1 dui aan waar ’n handeling plaasvind, en nie waar iets bloot is nie.
  destination-marker: $1 dui aan waarheen ’n beweging lei.
  source-marker: $1 dui aan waar iets begin of vandaan kom.
  time-marker: $1 dui die tyd aan waarop iets gebeur.
  means-marker: $1 dui die gereedskap, vervoer of metode aan wat gebruik word.
  position-noun: $1 noem ’n posisie en sluit by ’n naamwoord aan om te sê presies waar iets is.
  modifier-linker: $1 koppel ’n beskrywing aan die woord wat beskryf word.
  possession-with: $1 verbind ’n besitter met die besitting.
  possessive-ending: ’n Uitgang aan die besitting wys wie s’n dit is.
  possessive-agrees: Die woord wat sê wie s’n iets is, pas by die besitting aan.
  own-possessive: As die besitter die onderwerp van dieselfde sin is, gebruik jy $1.
  ezafe-link: ’n Verbindingsklinker aan die naamwoord koppel dit aan die beskrywing of besitter wat volg.
  construct-state: Twee naamwoorde vorm ’n ketting, met die ding voor sy besitter. Net die laaste een kan die lidwoord kry.
  pronoun-in-word: Die voornaamwoord is hier in ’n ander woord ingebou en staan nie op sy eie nie.
  pronoun-repeats-noun: $1 verwys na iemand of iets wat ook elders in die sin genoem word. Hierdie konstruksie gebruik albei.
  reflexive-verb: In hierdie betekenis kom die werkwoord saam met $1, wat na die onderwerp terugverwys.
  inclusive-we: "Albei verwys na die spreker se groep: $1 sluit die hoorder in, en $2 sluit die hoorder uit."
  verb-agrees: Die werkwoord verander van vorm om by sy onderwerp te pas.
  verb-agrees-gender: Hierdie werkwoordvorm wys ook die geslag van sy onderwerp.
  verb-agrees-with-object: In hierdie konstruksie pas die werkwoord aan by die ding wat geraak word, nie by die doener nie.
  verb-form-after: "Ná $1 kry die werkwoord hierdie vorm: $2."
  verb-form-before: "Voor $1 kry die werkwoord hierdie vorm: $2."
  plain-verb-with: Die werkwoord wat by $1 hoort, bly in sy basiese vorm, sonder enige byvoeging.
  one-verb-changes: Net een werkwoord in die groep dui persoon en tyd aan. Die ander een hou ’n vaste vorm.
  verb-linker: $1 verbind ’n werkwoord met die woord waarvan dit afhang.
  auxiliary-forms-tense: "Die hulpwerkwoord $1 maak saam met die hoofwerkwoord hierdie vorm: $2."
  auxiliary-choice: "Elke werkwoord het sy eie hulpwerkwoord vir die verlede tyd: $1 kry $2."
  helper-carries-tense: Vrae en ontkennings het die hulpwerkwoord $1 nodig, wat in die hoofwerkwoord se plek die tyd aandui.
  negative-verb: "$1 is ’n ontkennende werkwoord: dit doen ’n werkwoord se werk en ontken terselfdertyd."
  negative-in-verb: Die ontkenning is in die werkwoord ingebou, dus is ’n aparte woord nie nodig nie.
  negative-concord: $1 ontken nie op sy eie nie. Die werkwoord moet ook ontken word.
  single-negative: $1 maak die sin reeds ontkennend, dus kom daar nie ’n tweede ontkenning by nie.
  split-verb: $1 is een werkwoord met twee dele, wat in ’n sin los van mekaar kan staan.
  light-verb: $1 vorm saam met ’n ander woord een werkwoord. Die ander woord dra die betekenis.
  compound-verb-nuance: Ná ’n ander werkwoord verloor $1 sy eie betekenis en dui dit voltooiing of rigting aan, of wie daarby baat.
  perfective-for-whole: Hierdie werkwoordvorm stel die handeling as een afgehandelde geheel voor.
  imperfective-for-ongoing: Hierdie werkwoordvorm stel die handeling as voortdurend of herhaald voor, sonder om na die einde te kyk.
  perfect-for-result: Hierdie vorm kyk terug op iets wat gebeur het en nou nog saak maak.
  present-for-habit: Hierdie werkwoordvorm sê wat gereeld gebeur of oor die algemeen waar is.
  present-for-future: Die teenwoordige tyd dien ook vir die toekoms as die res van die sin die tyd duidelik maak.
  present-for-continuing: Iets wat vroeër begin het en nog aan die gang is, staan in die teenwoordige tyd.
  perfect-for-continuing: Iets wat vroeër begin het en nog aan die gang is, staan in die voltooide tyd, nie die teenwoordige tyd nie.
  tense-matches-time: Die werkwoord se tydsvorm moet pas by die tyd wat die res van die sin aandui.
  new-situation: "$1 wys dat die situasie verander het: dinge is nou anders as voorheen."
  lasting-state: $1 dui ’n toestand aan wat voortduur ná die handeling wat dit veroorsaak het.
  subjunctive-for-unreal: Die werkwoord kry ’n spesiale vorm vir ’n wens, twyfel of iets denkbeeldigs, wat nie as feit gestel word nie.
  hearsay-form: Hierdie werkwoordvorm wys dat die spreker dit gehoor of afgelei het, en nie self gesien het nie.
  linking-verb-form: Die vorm $1 verbind hierdie handeling met die volgende werkwoord, wat die tyd vir albei aandui.
  motion-verb-kind: Werkwoorde vir “gaan” verskil volgens hoe jy reis, en of jy een keer of gereeld gaan. Hier is $1 nodig.
  actor-voice: Hierdie werkwoordvorm maak die doener die middelpunt van die sin.
  object-voice: Hierdie werkwoordvorm maak die persoon of ding wat geraak word, die middelpunt van die sin.
  transitive-pair: $1 is vir iets wat vanself gebeur, en $2 vir iemand wat dit laat gebeur.
  be-for-identity: $1 verbind iemand of iets met wie of wat hulle is.
  be-for-state: $1 sê hoe of waar iemand of iets is, en nie wat hulle is nie.
  animate-or-thing: Gebruik $1 vir lewende wesens en $2 vir dinge.
  vowel-harmony: Die klinker van ’n uitgang of partikel verander om by die voorafgaande klinkers te pas.
  form-by-next-sound: Die vorm $1 word gekies om by die eerste klank van die volgende woord te pas.
  form-by-previous-sound: Die vorm $1 word gekies om by die voorafgaande klank te pas.
  stem-changes: $1 verander binne-in en nie net aan die einde nie. Leer dus die vorme een vir een.
  contraction: Wanneer $1 en $2 langs mekaar staan, smelt hulle tot een woord saam.
  polite-you: Met $1 spreek jy iemand met respek aan, soos ’n vreemdeling of ’n ouer mens.
  polite-ending: $1 toon beleefdheid teenoor die hoorder sonder om die betekenis te verander.
  honorific-form: $1 toon respek vir die persoon oor wie gepraat word. Moenie dit vir jouself gebruik nie.
  humble-form: Met $1 praat jy beskeie oor jou eie kant, en eer jy so die ander persoon.
  kin-term-as-pronoun: Mense word aangespreek met ’n woord wat by hul ouderdom en verhouding pas, hier $1.
  subject-in-verb: Die werkwoord se vorm wys reeds wie bedoel word, dus word ’n voornaamwoord net vir nadruk bygevoeg.
  left-unsaid: Wie of wat uit die situasie duidelik is, word nie genoem nie.
  no-verb-be: Hier is nie ’n woord vir “is” nodig nie. Die twee dele langs mekaar vorm reeds die stelling.
  time-from-context: Die werkwoord verander nie volgens tyd nie. Tydwoorde of die situasie wys wanneer dit gebeur.
  impersonal-no-subject: Hierdie sin beskryf ’n situasie sonder ’n doener, en het dus nie ’n onderwerp nie.
  no-linker-needed: Die sinne staan bloot langs mekaar. Hul volgorde en betekenis wys hoe hulle verband hou.
  verb-singular-before-subject: ’n Werkwoord voor sy onderwerp bly in die enkelvoud, hoeveel daar ook al bedoel word. Dit pas net by die geslag aan.
  number-opposite-gender: Die getalle drie tot tien kry die vroulike uitgang by ’n manlike naamwoord, en verloor dit by ’n vroulike een.
  subjunctive-for-future: Ná $1 staan iets wat nog moet gebeur, in die subjunktief, nie in die gewone teenwoordige of toekomende tyd nie.
  form-of-word: "$1 het ’n eie vorm vir hierdie gebruik: $2."
  person-ending-on: Hier kom die uitgang wat wys wie bedoel word, aan $1.
  subject-as-owner: In hierdie soort bysin word die onderwerp soos ’n besitter gemerk, en die werkwoord kry die bypassende besitsuitgang.
  neutral-degree-word: ’n Beskrywende woord op sy eie klink na ’n vergelyking. $1 maak dit ’n gewone stelling en hoef nie “baie” te beteken nie.
  sums-up-before-verb: $1 vat al die mense, dinge of gevalle saam wat reeds genoem is, en staan voor die werkwoord.
  result-reachable: Tussen ’n handeling en sy resultaat sê $1 of daardie resultaat bereik kan word.
  verb-partner-position: ’n Voorvoegsel of woord wat ’n eenheid met die werkwoord vorm, staan gewoonlik net daarvoor. ’n Ontkenning, ’n beklemtoonde woord of ’n bevel skuif dit agtertoe.
  verb-marks-definite-object: "Die werkwoord het twee stelle uitgange: een vir ’n bepaalde voorwerp, en een vir enige ander voorwerp of vir sinne daarsonder."
  word-needed: Hierdie konstruksie is onvolledig sonder $1.
  word-not-needed: Die ander woorde doen reeds die werk, dus is $1 een woord te veel.
  fixed-pair: "$1 en $2 werk as ’n paar: gebruik jy die een, dan is die ander ook nodig."
  fixed-expression: $1 is ’n vaste uitdrukking. Leer dit as geheel, sonder om die woorde of hul volgorde te verander.
  verb-takes-preposition: $1 word deur $2 met sy aanvulling verbind. Leer die twee saam.
  verb-takes-direct-object: $1 neem sy voorwerp direk, sonder ’n verbindingswoord tussenin.
  word-for-this-sense: Vir hierdie betekenis is $1 nodig. Die soortgelyke $2 word in ander situasies gebruik.
  form-needed: "Hierdie konstruksie vereis dié vorm: $1."
  form-matches-speaker: Hierdie woord hang af van wie praat, byvoorbeeld ’n man of ’n vrou.
  form-matches-listener: "Die vorm moet pas by wie jy aanspreek: hul geslag, hoeveel hulle is en hoe goed jy hulle ken."
  negation-with: $1 maak hierdie soort sin ontkennend.
  negation-around-verb: "Die ontkenning het twee dele: $1 kom voor die werkwoord, en $2 daarna."
  question-with: Met $1 word ’n stelling ’n vraag waarop jy ja of nee antwoord.
  question-by-intonation: ’n Vraag kan ’n stelsin se woordorde hou. Net die stemtoon of die vraagteken wys dat dit ’n vraag is.
  question-by-alternatives: Vra deur die bevestiging en die ontkenning saam aan te bied, soos in $1.
  have-with: "$1 sê dat iemand iets het: die besitter is die onderwerp, en die ding is die voorwerp."
  have-as-existence: Om besit uit te druk, sê jy met $1 dat die ding by of vir sy besitter bestaan.
  existence-with: $1 sê dat iets bestaan of op ’n plek is.
  absence-with: $1 sê dat iets nie daar is nie, of dat iemand dit nie het nie.
  like-with: By $1 is die persoon wat van iets hou, die onderwerp, en dit waarvan hy of sy hou, die voorwerp.
  liked-thing-is-subject: By $1 is die onderwerp die ding waarvan iemand hou of wat iemand wil hê, nie die persoon wat so voel nie.
  want-with: $1 sê wat iemand wil hê of wil doen.
  command-form: Gebruik die werkwoord se bevelvorm om vir iemand te sê wat om te doen. Die hoorder hoef nie genoem te word nie.
  negative-command-with: Gebruik $1 om vir iemand te sê om iets nie te doen nie.
  suggestion-with: Met $1 stel jy voor dat julle iets saam doen.
  ability-with: $1 sê dat iemand iets kan doen.
  skill-or-possibility: $1 is vir ’n vaardigheid wat jy aangeleer het, en $2 vir wat die omstandighede toelaat.
  past-with: $1 wys dat die handeling reeds plaasgevind het.
  past-negation-with: Gebruik $1 om te sê dat iets nie gebeur het nie.
  future-with: $1 wys dat die handeling nog moet plaasvind.
  plan-with: $1 stel ’n handeling voor as iets wat iemand van plan is om te doen.
  progressive-with: $1 wys dat die handeling op die betrokke tydstip aan die gang is.
  simple-form-for-progress: Die gewone werkwoordvorm dek ook ’n handeling wat aan die gang is. ’n Tydwoord kan dit duidelik maak.
  adverb-with: $1 verander ’n beskrywing in ’n manier om iets te doen.
  comparative-with: $1 wys dat die een meer van ’n eienskap het as die ander.
  than-with: $1 dui aan waarmee iets vergelyk word.
  superlative-with: $1 sonder die een uit wat die meeste van ’n eienskap het.
  equality-with: $1 sê dat twee mense of dinge ’n eienskap in dieselfde mate het.
  necessity-with: $1 sê dat iets gedoen moet word.
  advice-with: $1 stel ’n handeling as ’n goeie idee voor, eerder as ’n plig.
  reason-with: $1 dui die rede aan. Die ander deel sê wat daardeur verklaar word.
  contrast-with: $1 verbind twee gedagtes as die tweede ingaan teen wat die eerste jou laat verwag.
  consequence-with: $1 lei van ’n feit na wat daaruit volg.
  request-with: $1 verander ’n bevel in ’n beleefde versoek.
  experience-with: Met $1 sê of vra jy of iets al ooit in iemand se lewe gebeur het.
  already-with: $1 sê dat iets teen hierdie tyd gebeur het, dalk gouer as wat verwag is.
  still-with: $1 sê dat ’n situasie onveranderd voortduur.
  not-yet-with: $1 word gebruik as iets tot dusver nie gebeur het nie, maar steeds verwag word.
  that-clause-with: $1 maak van ’n hele stelling dit wat iemand sê, dink of weet.
  when-with: $1 maak een gebeurtenis die tyd waarop ’n ander plaasvind.
  relative-with: $1 koppel ’n beskrywende bysin aan ’n naamwoord en help sê watter een bedoel word.
  relative-word-form: Die betreklike voornaamwoord pas by die naamwoord wat beskryf word, maar kry sy naamval van sy funksie in die bysin.
  relative-by-verb-form: Met die werkwoordvorm $1 kan ’n hele bysin ’n naamwoord beskryf, sonder ’n betreklike voornaamwoord.
  relative-correlative: $1 lei ’n beskrywende bysin in, en $2 verwys in die hoofsin daarna terug.
  condition-with: $1 dui ’n voorwaarde aan wat werklik vervul kan word. Die ander sin gee die gevolg.
  unless-with: $1 dui die een geval aan waarin die hoofstelling nie sou geld nie.
  as-long-as-with: $1 sê dat een ding geld solank ’n ander geld.
  background-and-event: $1 wys wat aan die gang was, en $2 wat intussen gebeur het.
  before-with: "$1 dui die latere handeling aan: die hoofgebeurtenis vind daarvoor plaas."
  after-with: $1 dui die handeling aan wat eerste afgehandel word. Die hoofgebeurtenis volg daarna.
  purpose-with: "$1 dui aan waarvoor iets gedoen word: die doel wat iemand hoop om te bereik."
  purpose-for-other-with: "$1 dui ’n doel met sy eie onderwerp aan: iemand doen iets sodat iets anders kan gebeur."
  reported-tense-shifts: As jy oorvertel wat vroeër gesê is, skuif die werkwoord ’n tree terug in die verlede.
  reported-tense-stays: Oorvertelde woorde hou die tydsvorm wat die spreker oorspronklik gebruik het.
  indirect-question-with: $1 dui ’n vraag aan wat binne ’n ander sin staan.
  indirect-question-order: ’n Vraag binne ’n ander sin het die woordorde van ’n gewone bysin, nie van ’n direkte vraag nie.
  ask-someone-with: $1 dui aan wat iemand anders gevra of aangesê word om te doen.
  duration-with: $1 dui aan hoe lank iets duur.
  since-with: $1 tel die tyd vandat iets begin het tot nou toe.
  past-habit-with: $1 vertel wat vroeër gereeld gebeur het, en dalk nie meer gebeur nie.
  start-stop-with: $1 sluit by ’n handeling aan om te sê dat dit begin, aanhou of ophou.
  become-with: $1 dui ’n oorgang na ’n nuwe toestand aan.
  passive-with: Met $1 gaan die sin oor wat aan iemand of iets gedoen word. Die doener hoef nie genoem te word nie.
  agent-with: $1 dui die doener aan wanneer die sin gaan oor die een wat geraak word.
  people-in-general-with: Met $1 sê jy wat mense oor die algemeen doen, sonder om iemand te noem.
  possibility-with: $1 stel iets as moontlik voor, nie as seker nie.
  deduction-with: $1 dui ’n gevolgtrekking aan wat die spreker uit die gegewens maak.
  seeming-with: $1 gee ’n indruk weer sonder om te beweer dat dit ’n feit is.
  too-much-with: $1 sê dat iets die regte maat oorskry.
  enough-with: $1 sê dat iets die nodige maat bereik.
  although-with: $1 erken ’n feit, terwyl die hoofstelling ten spyte daarvan geld.
  unreal-condition-with: $1 dui ’n voorwaarde aan wat net denkbeeldig is, en nie hoe dinge werklik is nie.
  unreal-result-with: $1 wys wat sou gebeur as dinge anders was.
  past-form-for-unreal: Die verlede tyd wys hier dat iets onwerklik is, en nie dat dit verby is nie.
  wish-with: $1 druk ’n wens uit dat dinge anders moet wees as wat hulle is.
  unreal-past-with: Met $1 stel jy jou ’n verlede voor wat nie gebeur het nie en nie meer verander kan word nie.
  should-have-with: $1 kyk terug op wat reg sou gewees het, en gee te kenne dat dinge anders verloop het.
  have-done-with: $1 wys dat die onderwerp die werk reël en dat iemand anders dit doen.
  causative-with: $1 wys dat een persoon of ding ’n ander iets laat doen.
  permission-with: $1 wys dat iemand iets mag doen.
  degree-result-with: $1 verbind ’n hoë graad van iets met die gevolg daarvan.
  the-more-with: $1 dui een verandering aan, en $2 ’n ander wat daarmee tred hou.
  in-step-with: $1 wys dat een ding in pas met ’n ander verander.
  earlier-past-with: $1 wys dat dit reeds voor ’n ander oomblik in die verlede gebeur het.
  as-soon-as-with: $1 wys dat een gebeurtenis onmiddellik op ’n ander volg.
  until-with: $1 dui die punt aan tot waar iets aanhou.
  empty-negative: By $1 kry die werkwoord ’n ontkenning wat deel van die konstruksie is en niks ontken nie.
  not-only-with: $1 sê dat die eerste punt nie al is nie, en $2 voeg nog een by.
  either-or-with: $1 stel alternatiewe, waarvan een moet geld.
  neither-nor-with: Met $1 word die genoemde moontlikhede een vir een uitgesluit.
  whose-with: $1 beskryf ’n persoon of ding aan die hand van iets wat daaraan behoort.
  where-clause-with: $1 beskryf ’n plek aan die hand van wat daar gebeur.
  extra-information: Hierdie deel voeg terloops ’n feit by. Jy het dit nie nodig om te weet wie of wat bedoel word nie.
  instead-with: $1 dui aan wat ten gunste van iets anders laat vaar word.
  without-doing-with: $1 dui ’n handeling aan wat uitbly terwyl die hoofhandeling plaasvind.
  preference-with: $1 weeg twee keuses teen mekaar op en wys watter een verkies word.
  hearsay-with: $1 gee weer wat gesê of geglo word, sonder om daarvoor in te staan.
  demand-takes-form: "Wat aanbeveel of geëis word, is nog nie ’n feit nie, dus kry die werkwoord hierdie vorm: $1."
  whereas-with: $1 stel twee feite langs mekaar om te wys hoe hulle verskil.
  despite-with: $1 dui ’n hindernis aan wat nie die uitkoms verander nie.
  even-if-with: $1 stel ’n denkbeeldige geval en sê dat die uitkoms dieselfde sou bly.
  single-out-with: "$1 sonder een deel van die sin uit: hierdie een, en geen ander nie."
  lead-up-with: Die deel met $1 skep ’n verwagting, en die res van die sin verskaf die kernpunt.
  no-matter-with: "$1 laat die graad of keuse oop: die uitkoms is in elke geval dieselfde."
  whether-or-not-with: $1 dek albei moontlikhede en sê dat nie een van die twee die uitkoms verander nie.
  mixed-condition: Die voorwaarde stel ’n ander verlede voor, en die gevolg sê hoe dinge nou sou wees.
  past-deduction-with: Met $1 lei jy uit wat nou bekend is, af wat waarskynlik vroeër gebeur het.
  accompanying-with: $1 dui ’n handeling of toestand aan wat gelyktydig met die hoofhandeling verloop.
  shared-subject: Hierdie kort bysin het nie ’n eie onderwerp nie. Dit deel die hoofwerkwoord se onderwerp.
  action-as-noun-with: $1 behandel ’n handeling as ’n naamwoord, sodat dit ’n onderwerp of voorwerp kan wees.
  formal-link-with: $1 is ’n formele manier om die gronde vir ’n stelling te noem, of die saak waaroor dit gaan.
  tendency-with: $1 sê dat iets dikwels gebeur, sonder om te beweer dat dit altyd so is.
  partial-denial-with: $1 ontken net ’n deel van ’n bewering, of een vertolking daarvan. Die res kan steeds waar wees.
  provided-with: "$1 stel ’n vereiste: die ooreenkoms geld net as daaraan voldoen word."
  in-case-with: $1 dui iets aan wat kan gebeur en waarop jy liefs voorbereid moet wees.
  otherwise-with: $1 lei in wat sal gebeur as dit wat pas gesê is, nie gedoen word nie.
  only-after-with: $1 beklemtoon dat iets op daardie tydstip gebeur, en nie vroeër nie.
  as-if-with: $1 vergelyk die situasie met een wat net denkbeeldig is.
  just-as-with: "$1 trek ’n parallel: wat in die een geval geld, geld ook in die ander."
  let-alone-with: "$1 verbind twee gevalle: as selfs die een twyfelagtig is, is die ander buite die kwessie."
  far-from-with: $1 verwerp ’n beskrywing en gee te kenne dat die teenoorgestelde nader aan die waarheid is.
  not-so-much-with: $1 weeg twee beskrywings teen mekaar op en skuif een opsy vir die akkurater een.
  double-negative: Twee ontkennings hef mekaar hier op en vorm ’n versigtige of skerp bevestiging.
  understatement-with: $1 stel dit droogweg en laat dit aan die hoorder oor om iets veel sterkers te verstaan.
  rhetorical-question: Hierdie vraag verwag nie ’n antwoord nie. Dit maak ’n punt deur te impliseer dat die antwoord voor die hand lê.
  parallel-halves: Albei helftes is eenders gebou, sodat die woorde wat verskil, uitstaan.
  formal-duty-with: In formele tekste bepaal $1 wat iemand verplig is om te doen.
  formal-right-with: In formele tekste sê $1 wat iemand geregtig is om te doen.
  remote-condition-with: $1 stel formeel ’n geval wat onwaarskynlik maar moontlik is.
  extent-with: Met $1 gaan dit oor die mate waarin iets waar is, en nie oor die vraag of dit waar is nie.
  deny-inference-with: $1 laat ’n feit staan, maar verwerp die gevolgtrekking wat iemand daaruit kan maak.
  soften-with: $1 maak ’n stelling minder direk en laat ruimte vir die ander persoon se mening.
  tactful-refusal-with: $1 stel ’n weiering voor as ’n kwessie van spyt of omstandighede, eerder as onwilligheid.
  literary-form: $1 hoort by formele of literêre taal. Alledaagse spreektaal gebruik ’n eenvoudiger vorm.
  foreshadow-with: $1 kyk van ’n oomblik in die verlede af vooruit na wat nog sou kom.
  nested-clauses: Een bysin staan binne ’n ander. Elkeen hou sy eie woordorde en tree as een stuk van die groter sin op.
  were-it-not-with: Met $1 dink jy een ding weg, om te wys dat dit die deurslag gegee het.
  on-the-verge-with: $1 plaas ons op die oomblik net voordat iets gebeur.
  nearly-with: $1 sê dat iets amper gebeur het, maar tog nie.
  repeat-left-out: Woorde wat net herhaal sou word, word weggelaat. Die hoorder vul hulle uit die ander helfte aan.
  stand-in-word: $1 neem die plek in van woorde wat reeds gesê is, sodat hulle nie herhaal hoef te word nie.
  former-latter-with: $1 verwys terug na die eerste van twee dinge wat genoem is, en $2 na die tweede.
  respectively-with: "$1 paar twee lyste in volgorde af: die eerste by die eerste, die tweede by die tweede."
  concede-return-with: $1 gee ’n punt toe, en $2 keer terug na wat die spreker eintlik wil sê.
  all-the-more-with: $1 sê dat ’n bepaalde rede iets nog sterker maak as wat dit andersins sou wees.
