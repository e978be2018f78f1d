labels:
  DEFINITE: ákveðinn greinir
  INDEFINITE: óákveðið
  SINGULAR: eintala
  PLURAL: fleirtala
  DUAL: tvítala
  MASCULINE: karlkyn
  FEMININE: kvenkyn
  NEUTER: hvorugkyn
  COMMON_GENDER: samkyn
  ANIMATE: lifandi
  INANIMATE: ekki lifandi
  NOUN_CLASS: nafnorðaflokkur
  CLASSIFIER: talningarorð
  FIRST_PERSON: fyrsta persóna
  SECOND_PERSON: önnur persóna
  THIRD_PERSON: þriðja persóna
  INCLUSIVE: viðmælandi meðtalinn
  EXCLUSIVE: án viðmælanda
  SUBJECT: frumlag
  OBJECT: andlag
  TOPIC: umræðuefni
  FOCUS: brennidepill
  EMPHASIS: áhersla
  CONTRAST: andstæða
  NOMINATIVE: nefnifall
  ACCUSATIVE: þolfall
  GENITIVE: eignarfall
  DATIVE: þágufall
  INSTRUMENTAL: tækisfall
  LOCATIVE: staðarfall
  PREPOSITIONAL: forsetningarfall
  ABLATIVE: sviptifall
  VOCATIVE: ávarpsfall
  PARTITIVE: deildarfall
  ERGATIVE: gerandafall
  OBLIQUE: aukafall
  COMITATIVE: ásamt
  ABESSIVE: án
  INESSIVE: inni í
  ELATIVE: út úr
  ILLATIVE: inn í
  ADESSIVE: á, hjá
  ALLATIVE: til, að
  SUPERESSIVE: uppi á
  SUBLATIVE: upp á
  DELATIVE: af, um
  ESSIVE: sem
  TRANSLATIVE: breyting í
  TERMINATIVE: allt að
  POSSESSIVE: eignarmynd
  CONSTRUCT: tengimynd nafnorðs
  EZAFE: tengisérhljóð
  PRESENT: nútíð
  PAST: þátíð
  FUTURE: framtíð
  PERFECT: núliðin tíð
  PAST_PERFECT: þáliðin tíð
  IMPERFECT: ólokin þátíð
  AORIST: einföld þátíð
  PROGRESSIVE: stendur yfir
  HABITUAL: vani
  PERFECTIVE: lokið
  IMPERFECTIVE: ólokið eða endurtekið
  EXPERIENTIAL: fyrri reynsla
  RESULTATIVE: útkoma
  DURATIVE: varanlegt ástand
  CHANGE_OF_STATE: breytt ástand
  DIRECTIONAL: stefna
  INDICATIVE: framsöguháttur
  SUBJUNCTIVE: viðtengingarháttur
  CONDITIONAL: skildagatíð
  IMPERATIVE: boðháttur
  JUSSIVE: hvatningarháttur
  OPTATIVE: óskháttur
  VOLITIONAL: ætlun
  NECESSITATIVE: nauðsyn
  POTENTIAL: geta
  EVIDENTIAL: afspurn eða ályktun
  PRESUMPTIVE: ágiskun
  INFINITIVE: nafnháttur
  SUPINE: sagnbót
  STEM: stofn
  PARTICIPLE: lýsingarháttur
  GERUND: gerundium
  CONVERB: tengimynd sagnar
  VERBAL_NOUN: verknaðarheiti
  ATTRIBUTIVE: lýsandi mynd
  ADVERBIAL: atviksmynd
  PASSIVE: þolmynd
  CAUSATIVE: láta gera
  REFLEXIVE: afturbeygt
  RECIPROCAL: gagnkvæmt
  APPLICATIVE: gert fyrir einhvern
  ACTOR_VOICE: gerandi í forgrunni
  OBJECT_VOICE: þolandi í forgrunni
  LOCATIVE_VOICE: staður í forgrunni
  COMPARATIVE: miðstig
  SUPERLATIVE: efsta stig
  FAMILIAR: óformlegt
  POLITE: kurteislegt
  HONORIFIC: virðing
  HUMBLE: hógværð
  SOFTENER: mildandi orð
  QUESTION: spurning
  RELATIVE: sem
  LINKER: tengiorð
  QUOTATIVE: tilvitnunarorð
  NOMINALIZER: myndar nafnorð
  NEGATIVE: neitun
  AUXILIARY: hjálparsögn
  COPULA: að vera
  PLACEHOLDER: gervifrumlag
  IMPERSONAL: ópersónulegt
  PARTICLE: smáorð
  PART: hinn hlutinn
notes:
  subject-first: Frumlagið stendur venjulega fremst, svo að strax sé ljóst um hvern eða hvað er rætt.
  subject-before-verb: "Frumlagið kemur á undan sögninni: fyrst hver eða hvað, síðan hvað er gert."
  subject-after-verb-second: Þegar annar liður stendur fremst heldur sögnin öðru sætinu og frumlagið færist aftur fyrir hana.
  subject-after-verb: Sögnin kemur fyrst og frumlagið fylgir á eftir og segir hver eða hvað á í hlut.
  subject-after-verb-in-question: Í spurningu færist frumlagið aftur fyrir sögnina, eða hjálparsögnina ef hún er til staðar.
  subject-before-complement: Nefndu fyrst manneskjuna eða hlutinn og lýstu síðan því sem um er rætt.
  subject-after-complement: Lýsingin kemur fyrst og það sem hún á við fylgir á eftir.
  new-subject-last: Frumlag sem er nýtt fyrir viðmælandanum er geymt þar til síðast.
  existing-thing-after-verb: Til að segja að eitthvað sé til staðar er sögnin höfð fyrst og hluturinn nefndur á eftir.
  placeholder-subject: $1 fyllir sæti frumlagsins við hlið sagnarinnar en vísar ekki til neins.
  verb-after-subject: "Sögnin kemur á eftir frumlaginu: fyrst hver eða hvað, síðan hvað viðkomandi gerir eða er."
  verb-second: Í aðalsetningu er sögnin í öðru sæti, sama hvaða liður stendur fremst.
  verb-last: Sögnin stendur aftast. Hver, hvað, hvar og hvenær kemur allt á undan henni.
  verb-last-after: Á eftir $1 bíður sögnin þar til í lok setningarinnar.
  verb-last-in-subclause: Í aukasetningu fer sögnin aftast.
  verb-first: "Sögnin stendur venjulega fremst: fyrst hvað gerist, síðan hver á í hlut."
  verb-first-no-subject: Hér er ekkert frumlag nefnt, svo að setningin getur hafist á sögninni.
  verb-first-after-clause: Fyrri setningin fyllir fyrsta sætið, svo að sögn aðalsetningarinnar kemur strax á eftir henni.
  verb-first-in-question: Þegar sögnin stendur fremst er það merki um spurningu sem svara má með já eða nei.
  verb-first-in-command: Fyrirmæli hefjast á sögninni, svo að strax sé ljóst hvað á að gera.
  verb-after-question-word: Spurnarliðurinn stendur fremst og sögnin kemur strax á eftir.
  verb-after-opener: Fremsti liðurinn er útgangspunkturinn og sögnin fylgir á eftir og segir hvað gerist.
  verb-after-linker: Tengiorðið stendur fremst og sögnin kemur á eftir eins og í venjulegri fullyrðingu.
  verb-before-object: Sögnin kemur fyrst og síðan orðin sem fylla út merkingu hennar.
  verb-after-object: Orðin sem fylla út merkingu sagnarinnar koma fyrst og sögnin á eftir þeim.
  verb-before-clause: Sögnin kemur fyrst og leiðir inn í setninguna sem lýkur hugsuninni.
  verb-before-new-subject: Þegar eitthvað nýtt er kynnt til sögunnar kemur sögnin á undan því.
  verb-before-subject-after: Þegar setningin hefst á $1 færist sögnin fram fyrir frumlagið.
  verb-first-in-condition: Sögnin stendur fremst og sýnir þannig að setningin er skilyrði. Ekki þarf tengiorð.
  verb-after-experiencer: Fyrst kemur sá sem finnur, þarf eða hefur eitthvað og síðan sögnin.
  second-verb-last: Aðeins fyrsti hluti umsagnarinnar stendur framarlega. Afgangurinn fer aftast í setninguna.
  second-verb-follows: Fyrri sögnin fer á undan og það sem fyllir út merkingu hennar kemur á eftir.
  helper-before-verb: Hjálparsögnin kemur á undan aðalsögninni.
  helper-after-verb: Aðalsögnin kemur fyrst. Hjálparsögnin fylgir á eftir og sýnir tíma, getu, þörf eða afstöðu.
  main-verb-before-helper: Aðalsögnin kemur á undan hjálparsögninni.
  verbs-together: Hlutar umsagnarinnar standa hlið við hlið og mynda eina heild.
  verbs-in-time-order: "Sagnirnar koma í tímaröð: það sem gerist fyrst er nefnt fyrst."
  result-after-verb: Verknaðurinn kemur fyrst og orðið sem sýnir útkomu hans eða stefnu á eftir.
  object-after-verb: "Andlagið kemur á eftir sögninni: fyrst verknaðurinn, síðan það sem hann beinist að."
  object-before-verb: "Andlagið kemur á undan sögninni: fyrst það sem verknaðurinn beinist að, síðan hann sjálfur."
  object-between-verbs: Hlutar umsagnarinnar mynda ramma og andlagið fer á milli þeirra.
  object-after-subject: Gerandinn er venjulega nefndur á undan því sem verknaðurinn beinist að.
  object-after-receiver: Segðu fyrst hver fær og síðan hvað viðkomandi fær.
  object-before-receiver: Nefndu fyrst það sem er gefið og síðan hvert það fer.
  object-before-verb-with: $1 færir andlagið fram fyrir sögnina, sem segir svo hvað er gert við það.
  receiver-before-object: Viðtakandinn er nefndur á undan því sem er gefið, sýnt eða sagt.
  receiver-after-object: Nefndu fyrst hlutinn og síðan þann sem fær hann.
  receiver-after-verb: Sá sem verknaðinum er beint til kemur á eftir sögninni.
  receiver-before-verb: Sá sem verknaðinum er beint til er nefndur á undan sögninni.
  pronoun-before-verb: Stutt, áherslulaust fornafn fer á undan sögninni, jafnvel þar sem nafnorð kæmi á eftir henni.
  pronoun-attached-after-verb: Með þessari sagnmynd kemur stutt fornafn á eftir sögninni og tengist henni.
  pronoun-early: Stutt fornafn vísar til þess sem þegar er þekkt og kemur því snemma, á undan nýrri upplýsingum.
  clitic-second: Stutt, áherslulaus orð geta ekki staðið fremst. Þau koma strax á eftir fyrsta orði eða lið.
  clitic-cluster: Stutt, áherslulaus orð styðjast við orðið á undan og koma í fastri röð.
  complement-after-verb: Það sem einhver eða eitthvað er eða verður kemur á eftir sögninni.
  complement-before-verb: Það sem einhver eða eitthvað er eða verður kemur á undan sögninni.
  complement-after-subject: Lýsingin kemur á eftir því sem hún á við.
  complement-first: Lýsingin stendur fremst því að hún er aðalatriðið.
  complement-after-object: Nefndu fyrst andlagið og síðan hvað það er, verður eða kallast.
  topic-first: Fyrst er umræðuefnið nefnt og síðan er eitthvað sagt um það.
  topic-before-comment: Umræðuefnið kemur á undan því sem sagt er um það, jafnvel þótt önnur orð standi fremst.
  subject-after-topic: Umræðuefnið setur rammann og frumlagið segir síðan hver eða hvað skiptir þar máli.
  focus-before-verb: Nýjar eða mikilvægustu upplýsingarnar standa næst á undan sögninni.
  verb-after-focus: Sögnin kemur strax á eftir orðunum sem bera aðaláhersluna.
  focus-last: Það sem er þekkt kemur snemma en það sem er nýtt eða mikilvægt er geymt þar til síðast.
  emphasis-first: Liður sem er færður fremst fær aukið vægi eða myndar andstæðu við eitthvað annað.
  experiencer-first: Sá sem finnur, þarf eða hefur eitthvað stendur fremst, þótt hann sé ekki málfræðilegt frumlag.
  experiencer-before-verb: Sá sem á í hlut er nefndur á undan orðinu um það sem hann finnur, þarf eða hefur.
  experiencer-after-verb: Fyrst kemur tilfinningin, þörfin eða ástandið og síðan sá sem á í hlut.
  thing-after-experiencer: Manneskjan er nefnd fyrst og síðan það sem hún á, kann að meta eða þarf.
  doer-after-verb: Gerandinn kemur á eftir sögninni, jafnvel þegar setningin fjallar um annað.
  doer-before-verb: Gerandinn kemur á undan sögninni, þótt hann sé ekki málfræðilegt frumlag hennar.
  time-first: Tímaliður getur staðið fremst og myndað umgjörð um það sem á eftir kemur.
  time-before-verb: Nefndu fyrst tímann og segðu síðan hvað gerist eða hvernig staðan er.
  time-after-verb: Tíminn kemur á eftir sögninni, nema hann sé færður fremst til að mynda umgjörð.
  time-after-subject: Tíminn kemur snemma, strax á eftir því sem setningin fjallar um.
  time-before-place: Þegar hvort tveggja er nefnt kemur tíminn venjulega á undan staðnum.
  frequency-before-verb: Smáorð sem segja hversu oft eitthvað gerist, eða hvort það hafi gerst enn, fara á undan aðalsögninni.
  frequency-after-verb: Smáorð sem segja hversu oft eitthvað gerist, eða hvort það hafi gerst enn, koma á eftir sögninni sem sýnir tíðina.
  duration-after-verb: Hversu lengi eða hversu oft eitthvað gerist er sagt á eftir sögninni.
  place-first: Staður getur staðið fremst og myndað umgjörð um það sem er eða gerist þar.
  place-after-verb: Sögnin kemur fyrst og staðurinn fylgir á eftir og segir hvar, hvert eða hvaðan.
  place-before-verb: Hvar, hvert eða hvaðan er sagt á undan sögninni.
  place-before-time: "Staðurinn kemur venjulega á undan tímanum: fyrst hvar, síðan hvenær."
  place-after-subject: Nefndu fyrst manneskjuna eða hlutinn og síðan staðinn.
  destination-after-verb: Staðurinn þar sem einhver eða eitthvað endar kemur á eftir sögninni, sem útkoma verknaðarins.
  manner-after-verb: Nefndu fyrst verknaðinn og bættu svo við hvernig, hvers vegna, hversu mikið eða með hverjum.
  manner-before-verb: Hvernig, hvers vegna, hversu mikið eða með hverjum er sagt á undan sögninni.
  manner-after-object: Sögnin og andlagið standa saman og kringumstæðurnar koma á eftir.
  manner-after-subject: Þegar sögninni er sleppt koma orðin sem segja hvernig strax á eftir frumlaginu.
  manner-first: Orsök eða kringumstæður geta staðið fremst, sem bakgrunnur þess sem á eftir kemur.
  detail-before-description: Orð sem tilgreina stig eða afmarka lýsingu koma á undan henni.
  detail-after-description: Lýsingin kemur fyrst og síðan orðin sem tilgreina stig hennar eða afmarka hana.
  detail-between-verbs: Nánari upplýsingar fara inn í rammann sem hlutar umsagnarinnar mynda.
  coverb-before-verb: Liðurinn með $1 undirbýr jarðveginn og kemur því á undan aðalsögninni eða lýsingunni.
  standard-before-adjective: Nefndu fyrst það sem borið er saman við og síðan eiginleikann.
  standard-after-adjective: Nefndu fyrst eiginleikann og síðan það sem borið er saman við.
  comparison-first: Þegar tvennt breytist í takt hefst hvor hluti á orðunum sem merkja meira eða minna.
  long-phrase-last: Langur liður eða viðbót getur beðið þar til síðast, svo að kjarni setningarinnar haldist saman.
  question-word-first: Spurnarorðið stendur fremst, svo að strax sé ljóst um hvað er spurt.
  question-word-in-place: Spurnarorðið færist ekki fremst. Það stendur þar sem svarið myndi standa.
  question-word-before-verb: Spurnarorðið stendur næst á undan sögninni, þar sem aðaláherslan er.
  question-particle-first: $1 stendur fremst og gerir setninguna að spurningu.
  question-particle-last: $1 í lokin táknar spurningu. Hin orðin halda sinni venjulegu röð.
  question-particle-after-focus: $1 myndar spurningu og kemur strax á eftir orðinu sem spurt er um.
  negation-before-verb: Neitunin kemur á undan sögninni sem hún á við.
  negation-after-verb: Neitunin kemur á eftir sögninni sem sýnir tíðina.
  negation-before-verb-in-subclause: Í aukasetningu fer neitunin á undan sögninni.
  negation-before-denied: Neitunin stendur næst á undan liðnum sem hún á við.
  negation-after-denied: Nefndu fyrst hlutinn eða eiginleikann og bættu síðan neituninni við.
  negation-first: Neitunin stendur fremst og á við það sem á eftir kemur.
  negation-last: Neitunin stendur aftast og á við það sem á undan er komið.
  verb-after-negation: Neitunin fer á undan og sögnin sem hún á við kemur á eftir.
  adverb-before-verb: Smáorð sem takmarkar fullyrðinguna eða breytir blæ hennar fer á undan sögninni eða lýsingunni.
  adverb-after-verb: Smáorð sem takmarkar fullyrðinguna eða breytir blæ hennar kemur á eftir sögninni sem sýnir tíðina.
  comment-first: Orð sem sýnir afstöðu mælandans til allrar fullyrðingarinnar getur staðið fremst.
  particle-first: $1 stendur fremst og gefur til kynna hvers konar setning er í vændum.
  particle-second: $1 getur ekki staðið fremst. Það kemur á eftir fyrsta orði eða lið.
  particle-last: $1 stendur aftast og setur blæ á allt sem á undan er komið.
  particle-before-focus: $1 stendur næst á undan orðunum sem það dregur fram. Sé það fært til breytist merkingin.
  particle-after-focus: $1 stendur næst á eftir orðunum sem það dregur fram. Sé það fært til breytist merkingin.
  marker-before-verb: $1 fer á undan sögninni og sýnir hvenær eitthvað gerist eða hversu langt það er komið.
  marker-after-verb: $1 kemur á eftir sögninni og sýnir hvort eitthvað er búið, stendur yfir eða á eftir að gerast.
  response-first: Kveðja, viðbrögð eða stutt svar kemur fyrst og stendur utan við setninguna sem fylgir.
  address-first: Nafn viðmælandans er haft fremst til að ná athygli hans. Það stendur utan við sjálfa setninguna.
  address-last: Bæta má nafni viðmælandans við í lokin, þegar erindið er komið fram.
  courtesy-before-verb: Kurteisisorðið kemur á undan sögninni og mildar beiðnina frá upphafi.
  courtesy-last: Kurteisisorð í lokin gerir alla setninguna kurteislega.
  tag-last: Stutt spurning í lokin býður viðmælandanum að taka undir.
  aside-after-phrase: Innskot kemur á eftir orðunum sem það á við. Setningin væri heil án þess.
  fragment-alone: Stutt svar eða upphrópun þarf ekki að vera heil setning. Aðstæðurnar segja það sem upp á vantar.
  linker-first: Tengiorðið stendur fremst í sinni setningu og sýnir hvernig hún tengist hinu.
  linker-last: Tengiorðið stendur aftast í sinni setningu og tengir hana alla við afganginn af málsgreininni.
  linker-between-clauses: Þetta orð tengir tvær hliðstæðar setningar og stendur á milli þeirra. Hvor heldur sinni orðaröð.
  linker-opens-sentence: Tengiorð í upphafi tengir setninguna við það sem áður var sagt.
  linker-after-subject: Þetta tengiorð stendur inni í setningunni, á eftir því sem um er rætt.
  linker-after-verb: Þetta tengiorð kemur á eftir sögninni í stað þess að standa fremst.
  linker-before-verb: Þetta tengiorð fer á undan sögninni eða lýsingunni sem það leiðir inn.
  linker-takes-first-place: $1 fyllir fyrsta sætið í setningunni, svo að sögnin kemur strax á eftir.
  correlative-opens-main: $1 vísar til setningarinnar á undan og leiðir inn það sem af henni hlýst.
  relative-word-first: Orðið sem vísar til nafnorðsins stendur fremst í tilvísunarsetningunni, hvert sem hlutverk þess er þar.
  opener-first: $1 stendur fremst í sinni setningu, hvert sem hlutverkið er þar, og tekur fylgiorð sín með sér.
  relative-after-noun: Nefndu fyrst manneskjuna eða hlutinn. Tilvísunarsetningin kemur á eftir.
  relative-before-noun: Öll tilvísunarsetningin kemur fyrst og nafnorðið sem hún lýsir á eftir.
  clause-before-main: Setningin sem lýsir bakgrunninum kemur fyrst og leiðir að aðalatriðinu.
  clause-after-main: Aðalatriðið kemur fyrst og þessi setning fylgir á eftir til skýringar eða fyllingar.
  content-before-verb: Það sem einhver segir, hugsar eða vill kemur fyrst og sögnin sem greinir frá því á eftir.
  content-after-verb: Það sem einhver segir, hugsar eða vill kemur á eftir sögninni sem kynnir það.
  quotative-after-quote: $1 lokar orðunum eða hugsuninni sem vitnað er í, eins og gæsalappir í tali.
  converb-before-main: Þessi sögn stendur aftast í tengimynd, sem sýnir að aðalsögnin á eftir að koma.
  infinitive-last: Nafnhátturinn stendur aftast í sínum lið, á eftir öllum fylgiorðum sínum.
  infinitive-first: Þessi sagnmynd þarf ekki eigið frumlag. Hún stendur fremst í sínum lið og annað fylgir á eftir.
  reporting-verb-after-quote: Á eftir beinni ræðu kemur sögnin á undan þeim sem talar.
  subject-after-particle: Sögn getur ekki komið strax á eftir $1. Frumlagið kemur fyrst, sem nafnorð eða viðskeytt fornafn.
  adjective-before-noun: Lýsingarorð fer á undan nafnorðinu.
  adjective-after-noun: Nafnorðið kemur fyrst og orðið sem lýsir því á eftir.
  word-before-noun: $1 fer á undan nafnorðinu sem það á við.
  word-after-noun: $1 kemur á eftir nafnorðinu sem það á við.
  word-before-word: Þegar orðin standa saman kemur $1 á undan $2.
  owner-before-thing: Eigandinn er nefndur fyrst og síðan það sem hann á.
  owner-after-thing: Hluturinn er nefndur fyrst og síðan hver á hann.
  definite-known: $1 sýnir að viðmælandinn veit við hvern eða hvað er átt.
  indefinite-new: $1 kynnir til sögunnar einhvern eða eitthvað sem viðmælandinn þekkir ekki enn.
  definite-ending: Ending, en ekki sérstakt orð, sýnir að átt er við eitthvað ákveðið og þekkt.
  definite-for-general: Nafnorð sem táknar heila tegund eða almennt hugtak er haft með ákveðnum greini.
  definite-repeated: Þegar nafnorðið er ákveðið fær orðið sem lýsir því líka ákveðna mynd.
  no-article: Nafnorð er án greinis þegar það táknar hlutverk, efni eða tegund frekar en tiltekinn hlut.
  partitive-amount: $1 táknar ótiltekið magn af einhverju frekar en heildina.
  article-agrees: Greinirinn lagar sig að nafnorðinu.
  adjective-agrees: Lýsingarorð lagar sig að því sem það lýsir.
  adjective-ending-after: Ending lýsingarorðs ræðst af því sem stendur á undan, hér $1.
  adjective-is-verb: Lýsingarorð getur sjálft gegnt hlutverki sagnar og þarf því ekki sögnina að vera.
  word-agrees-with: $1 lagar sig að orðinu $2 og breytist með því.
  noun-gender: Kyn orðsins $1 er $2 og fylgiorð þess verða að laga sig að því.
  noun-class-agrees: Nafnorðið $1 tilheyrir ákveðnum flokki og orð sem vísa til þess fá merki flokksins.
  things-plural-as-singular: Þegar fleirtala táknar hluti en ekki fólk haldast fylgiorðin í eintölu.
  plural-form: Átt er við fleira en eitt og því er orðið í fleirtölu.
  plural-with: $1 sýnir að átt er við fleira en eitt.
  word-never-changes: Í þessari notkun er $1 alltaf eins og lagar sig ekki að öðrum orðum.
  doubling: Tvítekið orð getur táknað fjölbreytni eða endurtekningu, eða styrkt eða mildað merkinguna.
  singular-after-number: Talan eða magnorðið sýnir fjöldann, svo að nafnorðið helst í eintölu.
  number-takes-form: Með $1 fær það sem er talið eða mælt myndina sem kallast $2.
  dual-for-two: Þegar átt er við nákvæmlega tvennt er notuð sérstök mynd, ólík fleirtölunni.
  classifier-needed: Til að telja eitthvað eða benda á það þarf talningarorð, til dæmis $1.
  classifier-for-noun: "Hver tegund hluta á sitt talningarorð: $1 er notað með $2."
  preposition-takes-case: Á eftir $1 fá nafnorðið og fylgiorð þess myndina sem kallast $2.
  postposition-takes-case: $1 kemur á eftir nafnorðinu, sem fær myndina sem kallast $2.
  verb-takes-case: Það sem $1 tekur með sér fær myndina sem kallast $2. Lærðu þetta tvennt saman.
  subject-case: Frumlagið fær myndina sem kallast $1 og hún sýnir hlutverk þess hvar sem það stendur.
  object-case: Það sem verknaðurinn beinist að fær myndina sem kallast $1.
  receiver-case: Orðið um þann sem eitthvað er gefið, sýnt eða sagt fær myndina sem kallast $1.
  owner-case: Orðið um eigandann fær myndina sem kallast $1.
  experiencer-case: Orðið um þann sem finnur, þarf eða hefur eitthvað fær myndina sem kallast $1.
  complement-case: Með þessari sögn fær það sem einhver er eða verður myndina sem kallast $1.
  location-case: Til að segja hvar eitthvað er eða gerist er notuð myndin sem kallast $1.
  destination-case: Til að segja hvert hreyfing stefnir er notuð myndin sem kallast $1.
  source-case: Til að segja hvaðan eitthvað kemur er notuð myndin sem kallast $1.
  means-case: Orð um verkfæri, farartæki eða félagsskap fær myndina sem kallast $1.
  time-case: Tímaliður af þessu tagi fær myndina sem kallast $1.
  negation-case: Í neitandi setningu fær það sem vantar eða er neitað myndina sem kallast $1.
  address-form: Nafn eða titill fær sérstaka mynd þegar viðkomandi er ávarpaður.
  specific-object-marked: Andlag er merkt þegar átt er við eitthvað ákveðið en ómerkt þegar hvað sem er kemur til greina.
  animate-object: Andlag sem táknar mann eða dýr er merkt öðruvísi en andlag sem táknar hlut.
  whole-or-partial-object: Mynd andlagsins sýnir hvort verknaðurinn nær til þess alls eða aðeins hluta, eða er ólokið.
  ergative-doer: Með sögn af þessu tagi fær gerandinn sérstakt merki þegar verknaðinum er lokið.
  topic-marker: $1 auðkennir umræðuefnið. Afgangurinn af setningunni segir eitthvað um það.
  subject-marker: "$1 auðkennir frumlagið: það sem gerir eitthvað, er til eða er lýst."
  object-marker: "$1 auðkennir andlagið: það sem verknaðurinn beinist að."
  receiver-marker: $1 auðkennir þann sem fær eitthvað eða sem eitthvað er gert fyrir.
  place-marker: $1 sýnir hvar einhver eða eitthvað er.
  action-place-marker: $1 sýnir hvar eitthvað fer fram, frekar en hvar eitthvað er.
  destination-marker: $1 sýnir hvert hreyfing stefnir.
  source-marker: $1 sýnir hvar eitthvað byrjar eða hvaðan það kemur.
  time-marker: $1 sýnir hvenær eitthvað gerist.
  means-marker: $1 auðkennir verkfærið, farartækið eða aðferðina.
  position-noun: $1 táknar afstöðu og tengist nafnorði til að segja nákvæmlega hvar eitthvað er.
  modifier-linker: $1 tengir lýsingu við orðið sem hún á við.
  possession-with: $1 tengir eiganda við það sem hann á.
  possessive-ending: Ending á orðinu um eignina sýnir hver á hana.
  possessive-agrees: Eignarfornafnið lagar sig að orðinu um eignina.
  own-possessive: Notaðu $1 þegar eigandinn er frumlag sömu setningar.
  ezafe-link: Tengisérhljóð á nafnorðinu tengir það við lýsinguna eða eigandann sem á eftir kemur.
  construct-state: Tvö nafnorð mynda keðju, eignin á undan eigandanum. Aðeins það síðara getur tekið greini.
  pronoun-in-word: Hér er fornafnið hluti af öðru orði í stað þess að standa sjálfstætt.
  pronoun-repeats-noun: $1 vísar til einhvers sem er líka nefnt annars staðar í setningunni. Hér er hvort tveggja notað.
  reflexive-verb: Í þessari merkingu tekur sögnin með sér $1, sem vísar aftur til frumlagsins.
  inclusive-we: "Bæði orðin eiga við hóp mælandans: $1 nær líka til viðmælandans en $2 ekki."
  verb-agrees: Sögnin lagar sig að frumlaginu.
  verb-agrees-gender: Þessi sagnmynd sýnir líka kyn frumlagsins.
  verb-agrees-with-object: Í þessari setningagerð lagar sögnin sig að þolandanum, ekki gerandanum.
  verb-form-after: Á eftir $1 fær sögnin myndina sem kallast $2.
  verb-form-before: Á undan $1 fær sögnin myndina sem kallast $2.
  plain-verb-with: Sögnin sem fylgir $1 helst í grunnmynd og engu er bætt við.
  one-verb-changes: Aðeins önnur sögnin sýnir persónu og tíð. Hin helst óbreytt.
  verb-linker: $1 tengir sögn við orðið sem stýrir henni.
  auxiliary-forms-tense: Hjálparsögnin $1 og aðalsögnin mynda saman það sem kallast $2.
  auxiliary-choice: "Hver sögn hefur sína hjálparsögn um liðinn tíma: $1 tekur $2."
  helper-carries-tense: Í spurningum og neitunum þarf hjálparsögnina $1, sem sýnir tíðina í stað aðalsagnarinnar.
  negative-verb: "$1 er neitunarsögn: hún er bæði sögn og neitun í senn."
  negative-in-verb: Neitunin er innbyggð í sögnina, svo að ekki þarf sérstakt orð.
  negative-concord: $1 dugar ekki eitt sem neitun. Sögnin þarf líka neitun.
  single-negative: $1 gerir setninguna neitandi, svo að annarri neitun er ekki bætt við.
  split-verb: $1 er ein sögn í tveimur hlutum, sem þurfa ekki að standa saman.
  light-verb: $1 myndar eina sögn með öðru orði. Hitt orðið ber merkinguna.
  compound-verb-nuance: Á eftir annarri sögn missir $1 eigin merkingu og sýnir lok, stefnu eða hver nýtur góðs af.
  perfective-for-whole: Þessi sagnmynd sýnir verknaðinn sem eina heild sem er lokið.
  imperfective-for-ongoing: Þessi sagnmynd sýnir að eitthvað stendur yfir eða er endurtekið, án tillits til loka þess.
  perfect-for-result: Þessi mynd vísar til einhvers sem hefur gerst og skiptir enn máli.
  present-for-habit: Þessi sagnmynd segir hvað gerist reglulega eða gildir almennt.
  present-for-future: Nútíð er notuð um framtíð þegar tíminn sést af öðru í setningunni.
  present-for-continuing: Það sem hófst áður og stendur enn yfir er haft í nútíð.
  perfect-for-continuing: Það sem hófst áður og stendur enn yfir er haft í núliðinni tíð, ekki nútíð.
  tense-matches-time: Tíð sagnarinnar verður að passa við tímann sem annað í setningunni gefur til kynna.
  new-situation: "$1 sýnir að staðan hefur breyst: nú er hún önnur en áður."
  lasting-state: $1 sýnir ástand sem helst eftir verknaðinn sem olli því.
  subjunctive-for-unreal: Sögnin fær sérstaka mynd þegar um ósk, efa eða ímyndun er að ræða frekar en staðreynd.
  hearsay-form: Þessi sagnmynd sýnir að mælandinn frétti eitthvað eða ályktaði það en sá það ekki.
  linking-verb-form: Myndin $1 tengir þennan verknað við næstu sögn, sem sýnir tíðina fyrir báðar sagnirnar.
  motion-verb-kind: Hreyfingarsagnir fara eftir ferðamáta og því hvort ferðin er ein eða fleiri. Hér þarf $1.
  actor-voice: Þessi sagnmynd setur gerandann í forgrunn.
  object-voice: Þessi sagnmynd setur það sem verknaðurinn beinist að í forgrunn.
  transitive-pair: $1 er haft um það sem gerist af sjálfu sér en $2 þegar einhver veldur því.
  be-for-identity: $1 segir hver einhver er eða hvað eitthvað er.
  be-for-state: $1 segir hvernig eða hvar eitthvað er, frekar en hvað það er.
  animate-or-thing: Notaðu $1 um lifandi verur og $2 um hluti.
  vowel-harmony: Sérhljóð í endingu eða smáorði lagar sig að sérhljóðunum á undan.
  form-by-next-sound: Myndin $1 ræðst af fyrsta hljóði næsta orðs.
  form-by-previous-sound: Myndin $1 ræðst af hljóðinu næst á undan.
  stem-changes: Stofn orðsins $1 breytist, ekki bara endingin. Lærðu því hverja mynd fyrir sig.
  contraction: Þegar $1 og $2 mætast renna þau saman í eitt orð.
  polite-you: $1 er kurteislegt ávarp, til dæmis við ókunnuga eða eldra fólk.
  polite-ending: $1 sýnir viðmælandanum kurteisi án þess að breyta merkingunni.
  honorific-form: $1 sýnir virðingu fyrir þeim sem rætt er um. Notaðu það ekki um þig.
  humble-form: Með $1 talar þú af hógværð um þig og þína og sýnir þannig hinum virðingu.
  kin-term-as-pronoun: Fólk er ávarpað með orði sem hæfir aldri þess og tengslum, hér $1.
  subject-in-verb: Sagnmyndin sýnir við hvern er átt, svo að fornafni er aðeins bætt við til áherslu.
  left-unsaid: Því sem er ljóst af aðstæðum er sleppt.
  no-verb-be: Hér þarf ekki sögnina að vera. Nóg er að setja liðina tvo hlið við hlið.
  time-from-context: Sögnin breytist ekki eftir tíð. Tímaorð eða aðstæður sýna hvenær eitthvað gerist.
  impersonal-no-subject: Setningin lýsir aðstæðum án geranda og hefur því ekkert frumlag.
  no-linker-needed: Setningarnar standa einfaldlega hlið við hlið. Röðin og merkingin sýna hvernig þær tengjast.
  verb-singular-before-subject: Sögn sem fer á undan frumlaginu helst í eintölu, sama hversu marga er átt við. Hún lagar sig aðeins að kyninu.
  number-opposite-gender: Tölurnar þrír til tíu fá kvenkynsendingu með karlkynsorði en missa hana með kvenkynsorði.
  subjunctive-for-future: Á eftir $1 er það sem á eftir að gerast haft í viðtengingarhætti, ekki venjulegri nútíð eða framtíð.
  form-of-word: "$1 hefur sérstaka mynd í þessari notkun: $2."
  person-ending-on: Hér bætist endingin sem sýnir persónuna við $1.
  subject-as-owner: Í svona setningu er frumlagið merkt eins og eigandi og sögnin fær samsvarandi eignarendingu.
  neutral-degree-word: Lýsingarorð eitt og sér bendir til samanburðar. $1 gerir fullyrðinguna hlutlausa og þarf ekki að merkja mjög.
  sums-up-before-verb: $1 dregur saman allt sem nefnt er á undan og stendur framan við sögnina.
  result-reachable: $1 stendur milli verknaðar og útkomu og segir hvort hægt sé að ná henni.
  word-needed: Hér má ekki sleppa $1.
  word-not-needed: Hin orðin nægja, svo að $1 er ofaukið.
  fixed-pair: "$1 og $2 fylgjast að: annað kallar á hitt."
  fixed-expression: $1 er fast orðasamband. Lærðu það í heild, án þess að breyta orðunum eða röð þeirra.
  verb-takes-preposition: $1 tekur með sér $2. Lærðu orðin saman.
  verb-takes-direct-object: $1 tekur andlagið beint með sér, án tengiorðs.
  word-for-this-sense: Í þessari merkingu þarf $1. Orðið $2 er svipað en notað í öðru samhengi.
  form-needed: Hér þarf myndina sem kallast $1.
  form-matches-speaker: Þetta orð fer eftir því hver talar, til dæmis karl eða kona.
  form-matches-listener: "Myndin verður að hæfa þeim sem talað er við: kyni þeirra, fjölda og því hversu vel þið þekkist."
  negation-with: $1 er neitunin í svona setningu.
  negation-around-verb: "Neitunin er í tveimur hlutum: $1 fer á undan sögninni og $2 á eftir henni."
  question-with: $1 breytir fullyrðingu í spurningu sem svarað er með já eða nei.
  question-by-intonation: Spurning getur haft sömu orðaröð og fullyrðing. Aðeins tónfallið eða spurningarmerkið sýnir muninn.
  question-by-alternatives: Spurt er með því að nefna játandi og neitandi mynd saman, eins og í $1.
  have-with: "$1 segir að einhver eigi eða hafi eitthvað: eigandinn er frumlag og eignin andlag."
  have-as-existence: Eign er tjáð með $1, sem segir að hluturinn sé til hjá eigandanum.
  existence-with: $1 segir að eitthvað sé til eða sé á tilteknum stað.
  absence-with: $1 segir að eitthvað sé ekki til staðar eða að einhver eigi það ekki.
  like-with: Með $1 er sá sem kann að meta eitthvað frumlag og það sem hann kann að meta andlag.
  liked-thing-is-subject: Með $1 er frumlagið það sem vekur ánægju eða löngun, ekki manneskjan sjálf.
  want-with: $1 segir hvað einhver vill fá eða gera.
  command-form: Notaðu boðhátt til að segja einhverjum hvað á að gera. Ekki þarf að nefna viðmælandann.
  negative-command-with: Notaðu $1 til að segja einhverjum að gera eitthvað ekki.
  suggestion-with: Með $1 er stungið upp á að gera eitthvað saman.
  ability-with: $1 segir að einhver geti gert eitthvað.
  skill-or-possibility: $1 er haft um það sem maður kann en $2 um það sem aðstæður leyfa.
  past-with: $1 sýnir að eitthvað hefur þegar gerst.
  past-negation-with: Notaðu $1 til að segja að eitthvað hafi ekki gerst.
  future-with: $1 sýnir að eitthvað á eftir að gerast.
  plan-with: $1 sýnir að einhver ætlar að gera eitthvað.
  progressive-with: $1 sýnir að eitthvað stendur yfir á þeim tíma sem um er rætt.
  simple-form-for-progress: Venjulega sagnmyndin nær líka yfir það sem er að gerast. Tímaorð getur tekið af vafa.
  adverb-with: $1 breytir lýsingu í orð sem segir hvernig eitthvað er gert.
  comparative-with: $1 sýnir að eitt hefur meira af einhverjum eiginleika en annað.
  than-with: $1 auðkennir það sem borið er saman við.
  superlative-with: $1 bendir á það sem hefur mest af einhverjum eiginleika.
  equality-with: $1 segir að tvennt hafi einhvern eiginleika í sama mæli.
  necessity-with: $1 segir að eitthvað verði að gera.
  advice-with: $1 setur eitthvað fram sem gott ráð frekar en skyldu.
  reason-with: $1 auðkennir ástæðuna. Hinn hlutinn segir hvað hún skýrir.
  contrast-with: $1 tengir tvær hugsanir þegar sú síðari gengur gegn því sem sú fyrri bendir til.
  consequence-with: $1 leiðir frá staðreynd til afleiðingar hennar.
  request-with: $1 breytir skipun í kurteislega beiðni.
  experience-with: $1 snýst um hvort eitthvað hafi einhvern tíma gerst á ævi einhvers.
  already-with: $1 segir að eitthvað hafi þegar gerst, kannski fyrr en búist var við.
  still-with: $1 segir að ástand haldist óbreytt.
  not-yet-with: $1 er notað þegar eitthvað hefur ekki gerst enn en von er á því.
  that-clause-with: $1 gerir heila setningu að því sem einhver segir, heldur eða veit.
  when-with: $1 lætur einn atburð tímasetja annan.
  relative-with: $1 tengir tilvísunarsetningu við nafnorð og skýrir við hvað er átt.
  relative-word-form: Tilvísunarfornafnið lagar sig að nafnorðinu en fallið ræðst af hlutverki þess í eigin setningu.
  relative-by-verb-form: Með sagnmyndinni $1 getur heil setning lýst nafnorði án tilvísunarorðs.
  relative-correlative: $1 stendur fremst í tilvísunarsetningunni og $2 vísar til hennar í aðalsetningunni.
  condition-with: $1 auðkennir skilyrði sem vel getur ræst. Hin setningin lýsir afleiðingunni.
  unless-with: $1 auðkennir eina tilvikið þar sem aðalsetningin ætti ekki við.
  as-long-as-with: $1 segir að eitt gildi svo lengi sem annað gildir.
  background-and-event: $1 sýnir hvað stóð yfir og $2 hvað gerðist á meðan.
  before-with: "$1 auðkennir það sem gerist síðar: aðalatburðurinn verður á undan."
  after-with: $1 auðkennir það sem lýkur fyrst. Aðalatburðurinn verður á eftir.
  purpose-with: "$1 auðkennir tilganginn: markmiðið sem einhver vonast til að ná."
  purpose-for-other-with: "$1 auðkennir markmið með eigin frumlagi: einhver gerir eitthvað svo að annað geti gerst."
  reported-tense-shifts: Þegar greint er frá því sem áður var sagt færist sögnin skrefi aftar í tíma.
  reported-tense-stays: Óbein ræða heldur tíðinni sem upphaflega var notuð.
  indirect-question-with: $1 auðkennir spurningu sem er felld inn í aðra setningu.
  indirect-question-order: Óbein spurning hefur sömu orðaröð og aðrar aukasetningar, ekki orðaröð beinnar spurningar.
  ask-someone-with: $1 auðkennir það sem einhver annar er beðinn um eða honum sagt að gera.
  duration-with: $1 sýnir hversu lengi eitthvað varir.
  since-with: $1 miðar við tímann frá því að eitthvað hófst og til þessa.
  past-habit-with: $1 segir hvað gerðist reglulega áður fyrr en gerist kannski ekki lengur.
  start-stop-with: $1 segir að eitthvað hefjist, haldi áfram eða hætti.
  become-with: $1 sýnir breytingu yfir í nýtt ástand.
  passive-with: Með $1 snýst setningin um það sem gert er við einhvern eða eitthvað. Ekki þarf að nefna gerandann.
  agent-with: $1 auðkennir gerandann þegar setningin snýst um þolandann.
  people-in-general-with: $1 er haft um það sem fólk gerir almennt, án þess að neinn sé nefndur.
  possibility-with: $1 sýnir að eitthvað er mögulegt en ekki víst.
  deduction-with: $1 auðkennir ályktun sem mælandinn dregur af vísbendingum.
  seeming-with: $1 segir hvernig eitthvað virðist vera án þess að fullyrða það.
  too-much-with: $1 segir að eitthvað sé meira en hæfilegt er.
  enough-with: $1 segir að eitthvað nái því marki sem þarf.
  although-with: $1 viðurkennir staðreynd, en aðalsetningin gildir þrátt fyrir hana.
  unreal-condition-with: $1 auðkennir skilyrði sem er aðeins ímyndað og á ekki við í raun.
  unreal-result-with: $1 sýnir hvað myndi gerast ef aðstæður væru aðrar.
  past-form-for-unreal: Hér táknar þátíðin fjarlægð frá veruleikanum frekar en liðinn tíma.
  wish-with: $1 lýsir ósk um að eitthvað væri öðruvísi en það er.
  unreal-past-with: $1 lýsir ímyndaðri fortíð sem varð ekki að veruleika og verður ekki breytt.
  should-have-with: $1 segir hvað hefði verið rétt og gefur í skyn að öðruvísi hafi farið.
  have-done-with: $1 sýnir að frumlagið fær einhvern annan til að vinna verkið.
  causative-with: $1 sýnir að einhver eða eitthvað lætur annan gera eitthvað.
  permission-with: $1 sýnir að einhver má gera eitthvað.
  degree-result-with: $1 tengir hátt stig einhvers við afleiðingu þess.
  the-more-with: $1 auðkennir eina breytingu og $2 aðra sem helst í hendur við hana.
  in-step-with: $1 sýnir að eitt breytist í takt við annað.
  earlier-past-with: $1 sýnir að þetta hafði þegar gerst fyrir tiltekinn tíma í fortíðinni.
  as-soon-as-with: $1 sýnir að einn atburður fylgir öðrum tafarlaust.
  until-with: $1 sýnir fram að hvaða marki eitthvað varir.
  empty-negative: Með $1 fær sögnin neitun sem tilheyrir orðasambandinu en neitar engu.
  not-only-with: $1 segir að fyrra atriðið sé ekki allt og $2 bætir öðru við.
  either-or-with: $1 stillir upp kostum og einn þeirra á við.
  neither-nor-with: Með $1 eru möguleikarnir útilokaðir hver af öðrum.
  whose-with: $1 lýsir manni eða hlut út frá einhverju sem tilheyrir honum.
  where-clause-with: $1 lýsir stað út frá því sem gerist þar.
  extra-information: Þessi hluti bætir við upplýsingum í framhjáhlaupi. Án hans væri samt ljóst við hvern eða hvað er átt.
  instead-with: $1 auðkennir það sem víkur fyrir öðru.
  without-doing-with: $1 auðkennir það sem gerist ekki um leið og aðalatburðurinn.
  preference-with: $1 ber saman tvo kosti og sýnir hvor þykir betri.
  hearsay-with: $1 greinir frá því sem sagt er eða talið, án þess að ábyrgjast það.
  demand-takes-form: Það sem mælt er með eða krafist er ekki orðið staðreynd, svo að sögnin fær myndina sem kallast $1.
  whereas-with: $1 stillir upp tveimur staðreyndum til að sýna muninn á þeim.
  despite-with: $1 auðkennir hindrun sem breytir ekki niðurstöðunni.
  even-if-with: $1 nefnir hugsanlegt tilvik og segir að niðurstaðan yrði sú sama.
  single-out-with: "$1 dregur fram einn lið setningarinnar: þennan og engan annan."
  lead-up-with: Hlutinn með $1 vekur eftirvæntingu og aðalatriðið kemur svo í framhaldinu.
  no-matter-with: "$1 lætur stigið eða valið liggja á milli hluta: niðurstaðan er alltaf sú sama."
  whether-or-not-with: $1 nær yfir báða möguleikana og segir að hvorugur breyti niðurstöðunni.
  mixed-condition: Skilyrðið lýsir ímyndaðri fortíð og afleiðingin segir hvernig staðan væri núna.
  past-deduction-with: Með $1 er ályktað af því sem nú er vitað um hvað hafi líklega gerst áður.
  accompanying-with: $1 auðkennir verknað eða ástand sem er samtímis aðalatburðinum.
  shared-subject: Þessi stutta setning hefur ekki eigið frumlag. Hún deilir frumlagi með aðalsögninni.
  action-as-noun-with: $1 gerir verknað að nafnorði, svo að hann getur verið frumlag eða andlag.
  formal-link-with: $1 er formleg leið til að tilgreina forsendur fullyrðingar eða efnið sem hún varðar.
  tendency-with: $1 segir að eitthvað gerist oft, án þess að fullyrða að svo sé alltaf.
  partial-denial-with: $1 neitar aðeins hluta fullyrðingar eða einni túlkun hennar. Hitt getur samt verið satt.
  provided-with: "$1 setur skilyrði: samkomulagið gildir aðeins ef það er uppfyllt."
  in-case-with: $1 auðkennir eitthvað sem gæti gerst og vert er að búa sig undir.
  otherwise-with: $1 segir hvað gerist ef ekki er farið eftir því sem var nefnt.
  only-after-with: $1 leggur áherslu á að eitthvað gerist þá og ekki fyrr.
  as-if-with: $1 ber aðstæðurnar saman við aðrar sem eru aðeins ímyndaðar.
  just-as-with: "$1 dregur fram hliðstæðu: það sem gildir um annað gildir líka um hitt."
  let-alone-with: "$1 tengir tvö tilvik: ef vafi leikur á öðru kemur hitt alls ekki til greina."
  far-from-with: $1 hafnar lýsingu og gefur í skyn að hið gagnstæða sé nær sanni.
  not-so-much-with: $1 ber saman tvær lýsingar og lætur aðra víkja fyrir þeirri sem er nákvæmari.
  double-negative: Hér eyða tvær neitanir hvor annarri og úr verður varfærin eða hnitmiðuð játun.
  understatement-with: Með $1 er vægt til orða tekið og viðmælandanum ætlað að skilja mun meira.
  rhetorical-question: Ekki er búist við svari við þessari spurningu. Hún gefur í skyn að svarið sé augljóst.
  parallel-halves: Báðir hlutarnir eru eins uppbyggðir, svo að orðin sem eru ólík skera sig úr.
  formal-duty-with: Í formlegum textum kveður $1 á um hvað einhverjum ber að gera.
  formal-right-with: Í formlegum textum segir $1 hvað einhver á rétt á að gera.
  remote-condition-with: $1 lýsir á formlegan hátt tilviki sem er ólíklegt en mögulegt.
  extent-with: $1 snýst um að hve miklu leyti eitthvað er satt, frekar en hvort það er satt.
  deny-inference-with: $1 lætur staðreynd standa en hafnar ályktun sem einhver gæti dregið af henni.
  soften-with: $1 mildar fullyrðingu og gefur svigrúm fyrir sjónarmið viðmælandans.
  tactful-refusal-with: $1 sýnir að neitað sé með eftirsjá eða vegna aðstæðna, frekar en af viljaleysi.
  literary-form: $1 tilheyrir formlegu máli eða bókmáli. Í daglegu tali er notað einfaldara orðalag.
  foreshadow-with: $1 horfir frá stund í fortíðinni til þess sem þá átti eftir að gerast.
  nested-clauses: Ein setning er inni í annarri. Hver heldur sinni orðaröð og er einn liður í stærri heild.
  were-it-not-with: Með $1 er eitt atriði hugsað burt til að sýna að það réð úrslitum.
  on-the-verge-with: $1 vísar til andartaksins rétt áður en eitthvað gerist.
  nearly-with: $1 segir að litlu hafi munað að eitthvað gerðist.
  repeat-left-out: Orðum sem yrðu bara endurtekin er sleppt. Viðmælandinn ræður þau af hinum hlutanum.
  stand-in-word: $1 kemur í stað orða sem þegar hafa verið sögð, svo að ekki þarf að endurtaka þau.
  former-latter-with: $1 vísar til þess fyrra af tvennu sem var nefnt og $2 til þess síðara.
  respectively-with: "$1 parar saman tvær upptalningar í röð: fyrsta lið við fyrsta og annan við annan."
  concede-return-with: $1 fellst á eitt atriði og $2 snýr aftur að því sem mælandinn vill í raun segja.
  all-the-more-with: $1 segir að tiltekin ástæða geri eitthvað enn sterkara en ella.
  verb-after-clitics: Stutt, áherslulaus orð fara fyrst á sinn fasta stað og sögnin kemur á eftir þeim.
  verb-partner-position: Forskeyti eða orð sem myndar heild með sögninni stendur venjulega næst á undan henni. Neitun, áhersluorð eða skipun færir það aftur fyrir hana.
  verb-marks-definite-object: "Sögnin hefur tvenns konar endingar: aðrar með ákveðnu andlagi en hinar með öðru andlagi eða engu."
