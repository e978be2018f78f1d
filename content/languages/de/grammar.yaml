labels:
  DEFINITE: der, die, das
  INDEFINITE: ein, eine
  SINGULAR: Singular
  PLURAL: Plural
  DUAL: Form für zwei
  MASCULINE: männlich
  FEMININE: weiblich
  NEUTER: sächlich
  COMMON_GENDER: männlich-weiblich
  ANIMATE: belebt
  INANIMATE: unbelebt
  NOUN_CLASS: Nominalklasse
  CLASSIFIER: Zählwort
  FIRST_PERSON: erste Person
  SECOND_PERSON: zweite Person
  THIRD_PERSON: dritte Person
  INCLUSIVE: dich eingeschlossen
  EXCLUSIVE: dich ausgenommen
  SUBJECT: Subjekt
  OBJECT: Objekt
  TOPIC: Thema
  FOCUS: Fokus
  EMPHASIS: Betonung
  CONTRAST: Gegensatz
  NOMINATIVE: Nominativ
  ACCUSATIVE: Akkusativ
  GENITIVE: Genitiv
  DATIVE: Dativ
  INSTRUMENTAL: Instrumental
  LOCATIVE: Lokativ
  PREPOSITIONAL: Präpositiv
  ABLATIVE: Ablativ
  VOCATIVE: Anredeform
  PARTITIVE: Partitiv
  ERGATIVE: Form des Handelnden
  OBLIQUE: Obliquus
  COMITATIVE: zusammen mit
  ABESSIVE: ohne
  INESSIVE: in, innen
  ELATIVE: aus, heraus
  ILLATIVE: in, hinein
  ADESSIVE: an, bei
  ALLATIVE: zu, hin
  SUPERESSIVE: auf
  SUBLATIVE: auf, hinauf
  DELATIVE: von, über
  ESSIVE: als
  TRANSLATIVE: werden zu
  TERMINATIVE: bis zu
  POSSESSIVE: Besitzform
  CONSTRUCT: verbundenes Nomen
  EZAFE: Bindevokal
  PRESENT: Präsens
  PAST: Vergangenheit
  FUTURE: Futur
  PERFECT: Perfekt
  PAST_PERFECT: Vorvergangenheit
  IMPERFECT: andauernde Vergangenheit
  AORIST: einfache Vergangenheit
  PROGRESSIVE: Verlaufsform
  HABITUAL: Gewohnheit
  PERFECTIVE: vollendet
  IMPERFECTIVE: andauernd oder wiederholt
  EXPERIENTIAL: schon erlebt
  RESULTATIVE: Ergebnis
  DURATIVE: anhaltender Zustand
  CHANGE_OF_STATE: neue Situation
  DIRECTIONAL: Richtung
  INDICATIVE: Indikativ
  SUBJUNCTIVE: Konjunktiv
  CONDITIONAL: Konditional
  IMPERATIVE: Befehlsform
  JUSSIVE: Jussiv
  OPTATIVE: Wunschform
  VOLITIONAL: Absicht
  NECESSITATIVE: Notwendigkeit
  POTENTIAL: Fähigkeit
  EVIDENTIAL: gehört oder gefolgert
  PRESUMPTIVE: Vermutung
  INFINITIVE: Infinitiv
  SUPINE: Supinum
  STEM: Stamm
  PARTICIPLE: Partizip
  GERUND: Gerundium
  CONVERB: verbindende Verbform
  VERBAL_NOUN: Verb als Nomen
  ATTRIBUTIVE: beschreibende Form
  ADVERBIAL: Adverbform
  PASSIVE: Passiv
  CAUSATIVE: tun lassen
  REFLEXIVE: sich
  RECIPROCAL: einander
  APPLICATIVE: für jemanden
  ACTOR_VOICE: Handelnder im Fokus
  OBJECT_VOICE: Objekt im Fokus
  LOCATIVE_VOICE: Ziel im Fokus
  COMPARATIVE: Komparativ
  SUPERLATIVE: Superlativ
  FAMILIAR: vertraut
  POLITE: höflich
  HONORIFIC: respektvoll
  HUMBLE: bescheiden
  SOFTENER: Abmilderung
  QUESTION: Frage
  RELATIVE: Relativwort
  LINKER: Bindewort
  QUOTATIVE: Zitierwort
  NOMINALIZER: bildet ein Nomen
  NEGATIVE: Verneinung
  AUXILIARY: Hilfsverb
  COPULA: sein
  PLACEHOLDER: Platzhalter
  IMPERSONAL: unpersönlich
  PARTICLE: Partikel
  PART: anderer Teil

notes:
  subject-first: Das Subjekt steht normalerweise am Satzanfang. So ist sofort klar, um wen oder was es geht.
  subject-before-verb: "Das Subjekt steht vor dem Verb: Erst sagt man, wer oder was gemeint ist, dann folgt die Handlung."
  subject-after-verb-second: Beginnt der Satz mit etwas anderem, bleibt das Verb an zweiter Stelle und das Subjekt rückt dahinter.
  subject-after-verb: Zuerst kommt das Verb. Das Subjekt folgt und sagt, wer oder was gemeint ist.
  subject-after-verb-in-question: In der Frage rückt das Subjekt hinter das Verb oder, wenn es eines gibt, hinter das Hilfsverb.
  subject-before-complement: Nenne erst die Person oder Sache und sag dann, was oder wie sie ist.
  subject-after-complement: Erst kommt die Beschreibung, dann die Person oder Sache, für die sie gilt.
  new-subject-last: Ein Subjekt, das für das Gegenüber neu ist, hebt man sich für den Schluss auf.
  existing-thing-after-verb: Um zu sagen, dass etwas da ist, kündigst du es mit dem Verb an und nennst es danach.
  placeholder-subject: $1 besetzt den Platz des Subjekts neben dem Verb, bezeichnet aber selbst nichts.
  verb-after-subject: "Das Verb folgt auf das Subjekt: Nenne erst die Person oder Sache und dann, was sie tut oder ist."
  verb-second: Im Hauptsatz steht das Verb an zweiter Stelle, egal welches Satzglied am Anfang steht.
  verb-last: Das Verb schließt den Satz ab. Wer, was, wo und wann – das alles steht davor.
  verb-last-after: Nach $1 kommt das Verb erst am Ende des Nebensatzes.
  verb-last-in-subclause: In einem Nebensatz steht das Verb am Ende.
  verb-first: "Das Verb steht normalerweise am Satzanfang: Erst sagt man, was geschieht, dann, wer beteiligt ist."
  verb-first-no-subject: Hier wird kein Subjekt genannt, deshalb kann der Satz gleich mit dem Verb beginnen.
  verb-first-after-clause: Der vorangestellte Nebensatz besetzt die erste Stelle, deshalb folgt direkt das Verb des Hauptsatzes.
  verb-first-in-question: Das Verb am Anfang zeigt eine Frage an, auf die man mit Ja oder Nein antworten kann.
  verb-first-in-command: Eine Aufforderung beginnt mit dem Verb. So hört man sofort, was zu tun ist.
  verb-after-question-word: Zuerst kommt das Satzglied mit dem Fragewort, direkt danach das Verb.
  verb-after-opener: Das erste Satzglied gibt den Ausgangspunkt an. Dann folgt das Verb und sagt, was geschieht.
  verb-after-linker: Das Bindewort leitet den Satz ein, und das Verb folgt wie in einer einfachen Aussage.
  verb-before-object: Erst kommt das Verb, dann folgen die Wörter, die es ergänzen.
  verb-after-object: Erst kommen die Wörter, die das Verb ergänzen, dann folgt das Verb selbst.
  verb-before-clause: Das Verb kommt zuerst und leitet zu dem Teilsatz über, der den Gedanken vervollständigt.
  verb-before-new-subject: Führt ein Satz jemanden oder etwas neu ein, kommt das Verb zuerst und bereitet darauf vor.
  verb-before-subject-after: Beginnt der Satz mit $1, rückt das Verb vor das Subjekt.
  verb-first-in-condition: Das Verb am Anfang macht diesen Teilsatz zur Bedingung, ganz ohne Bindewort.
  verb-after-experiencer: Erst kommt die Person, die etwas fühlt, braucht oder hat, dann das Verb.
  second-verb-last: Nur der erste Teil des Verbs steht weit vorn. Der Rest wandert ans Satzende.
  second-verb-follows: Das erste Verb geht voran, und der Teil, der es ergänzt, kommt danach.
  helper-before-verb: Das Hilfsverb steht vor dem Verb, das die Handlung nennt.
  helper-after-verb: Zuerst wird die Handlung genannt. Das Hilfsverb folgt und ergänzt Zeit, Fähigkeit, Notwendigkeit oder Haltung.
  main-verb-before-helper: Das Verb, das die Handlung nennt, steht vor dem Hilfsverb.
  verbs-together: Die Teile des Verbs stehen nebeneinander und bilden eine Einheit.
  verbs-in-time-order: "Mehrere Verben hintereinander folgen dem Ablauf der Ereignisse: Was zuerst geschieht, wird zuerst gesagt."
  result-after-verb: Erst kommt die Handlung, dann das Wort für ihr Ergebnis oder ihre Richtung.
  object-after-verb: "Das Objekt folgt auf das Verb: Erst nennt man die Handlung, dann, wen oder was sie betrifft."
  object-before-verb: "Das Objekt steht vor dem Verb: Erst sagt man, wer oder was betroffen ist, dann folgt die Handlung."
  object-between-verbs: Die beiden Teile des Verbs bilden eine Klammer, und das Objekt steht darin.
  object-after-subject: Wer handelt, wird normalerweise vor der betroffenen Person oder Sache genannt.
  object-after-receiver: Sag zuerst, wer etwas bekommt, und dann, was es ist.
  object-before-receiver: Nenne erst, was gegeben wird, und dann, an wen oder wohin es geht.
  object-before-verb-with: $1 holt das Objekt vor das Verb. Das Verb sagt dann, was damit geschieht.
  receiver-before-object: Der Empfänger wird vor dem genannt, was man ihm gibt, zeigt oder sagt.
  receiver-after-object: Nenne erst die Sache und dann die Person, an die sie geht.
  receiver-after-verb: Die Person, an die sich die Handlung richtet, steht nach dem Verb.
  receiver-before-verb: Die Person, an die sich die Handlung richtet, steht vor dem Verb.
  pronoun-before-verb: Ein kurzes, unbetontes Pronomen steht vor dem Verb, auch wo ein Nomen dahinter stehen würde.
  pronoun-attached-after-verb: Bei dieser Verbform folgt ein kurzes Pronomen auf das Verb und lehnt sich daran an.
  pronoun-early: Ein kurzes Pronomen nennt schon Bekanntes. Deshalb steht es weit vorn, vor den neuen Angaben.
  clitic-second: Kurze, unbetonte Wörter können keinen Satz eröffnen. Sie folgen direkt auf das erste Wort oder Satzglied.
  clitic-cluster: Kurze, unbetonte Wörter lehnen sich an das Wort davor an und stehen in fester Reihenfolge.
  complement-after-verb: Was jemand oder etwas ist oder wird, steht nach dem Verb.
  complement-before-verb: Was jemand oder etwas ist oder wird, steht vor dem Verb.
  complement-after-subject: Die Beschreibung folgt auf die Person oder Sache, um die es geht.
  complement-first: Die Beschreibung steht am Satzanfang, denn sie ist das Wichtigste an der Aussage.
  complement-after-object: Nenne erst das Objekt und sag dann, was es ist, was es wird oder wie es heißt.
  topic-first: Der Satz nennt zuerst sein Thema und sagt dann etwas darüber aus.
  topic-before-comment: Das Thema steht vor der Aussage darüber, auch wenn andere Wörter zuerst den Rahmen setzen.
  subject-after-topic: Das Thema setzt den Rahmen. Das Subjekt sagt dann, um wen oder was es darin geht.
  focus-before-verb: Direkt vor dem Verb steht die neue oder wichtigste Information.
  verb-after-focus: Das Verb folgt direkt auf die Wörter, die am stärksten betont sind.
  focus-last: Bekanntes steht vorn. Das Neue oder Wichtige kommt zum Schluss.
  emphasis-first: Rückt ein Satzglied nach vorn, wird es betont oder etwas anderem gegenübergestellt.
  experiencer-first: Die Person, die etwas fühlt, braucht oder hat, steht am Anfang, obwohl sie nicht das Subjekt ist.
  experiencer-before-verb: Die betroffene Person steht vor dem Wort für das, was sie fühlt, braucht oder hat.
  experiencer-after-verb: Erst kommt das Gefühl, das Bedürfnis oder der Zustand, dann die betroffene Person.
  thing-after-experiencer: Zuerst wird die Person genannt. Danach folgt, was sie hat, mag oder braucht.
  doer-after-verb: Wer handelt, steht nach dem Verb, auch wenn es im Satz um etwas anderes geht.
  doer-before-verb: Wer handelt, steht vor dem Verb, auch ohne dessen Subjekt zu sein.
  time-first: Eine Zeitangabe kann den Satz eröffnen und den Rahmen für alles Weitere setzen.
  time-before-verb: Nenne erst die Zeit und sag dann, was geschieht oder wie etwas ist.
  time-after-verb: Die Zeitangabe folgt auf das Verb, sofern sie nicht als Rahmen vorangestellt wird.
  time-after-subject: Die Zeitangabe steht weit vorn, direkt nach der Person oder Sache, um die es geht.
  time-before-place: Wird beides genannt, steht die Zeit normalerweise vor dem Ort.
  frequency-before-verb: Kurze Wörter, die sagen, wie oft oder ob etwas schon geschieht, stehen vor dem Hauptverb.
  frequency-after-verb: Kurze Wörter, die sagen, wie oft oder ob etwas schon geschieht, folgen auf das gebeugte Verb.
  duration-after-verb: Wie lange oder wie viele Male etwas geschieht, steht nach dem Verb.
  place-first: Eine Ortsangabe kann den Satz eröffnen und den Rahmen für das setzen, was dort ist oder geschieht.
  place-after-verb: "Erst kommt das Verb, dann die Ortsangabe: wo, wohin oder woher."
  place-before-verb: Wo, wohin oder woher – das wird vor dem Verb gesagt.
  place-before-time: "Der Ort steht normalerweise vor der Zeit: erst wo, dann wann."
  place-after-subject: Nenne erst die Person oder Sache und dann den Ort.
  destination-after-verb: Der Ort, an den jemand oder etwas gelangt, folgt als Ergebnis der Handlung auf das Verb.
  manner-after-verb: Nenne erst die Handlung und ergänze dann, wie, warum, wie sehr oder mit wem.
  manner-before-verb: Wie, warum, wie sehr oder mit wem – das wird vor dem Verb gesagt.
  manner-after-object: Verb und Objekt bleiben zusammen. Die näheren Umstände kommen danach.
  manner-after-subject: Fällt das Verb weg, folgt die Angabe zur Art und Weise direkt auf das Subjekt.
  manner-first: Ein Grund oder Umstand kann den Satz eröffnen, als Hintergrund für das Folgende.
  detail-before-description: Wörter, die eine Beschreibung abstufen oder eingrenzen, stehen vor ihr.
  detail-after-description: Erst kommt die Beschreibung, dann folgen die Wörter, die sie abstufen oder eingrenzen.
  detail-between-verbs: Nähere Angaben zur Handlung stehen in der Klammer, die die beiden Teile des Verbs bilden.
  coverb-before-verb: Die Wortgruppe mit $1 bereitet die Aussage vor. Deshalb steht sie vor der eigentlichen Handlung oder Beschreibung.
  standard-before-adjective: Sag erst, womit du vergleichst, und nenne dann die Eigenschaft.
  standard-after-adjective: Nenne erst die Eigenschaft und sag dann, womit du vergleichst.
  comparison-first: Ändern sich zwei Dinge gemeinsam, beginnt jede Satzhälfte mit den Wörtern, die das Mehr oder Weniger ausdrücken.
  long-phrase-last: Ein langes Satzglied oder ein Nachtrag kann am Ende stehen. So bleibt der Kern des Satzes zusammen.
  question-word-first: Das Fragewort steht am Satzanfang. So ist sofort klar, wonach gefragt wird.
  question-word-in-place: Das Fragewort rückt nicht nach vorn. Es steht dort, wo auch die Antwort stehen würde.
  question-word-before-verb: Das Fragewort steht direkt vor dem Verb, an der am stärksten betonten Stelle.
  question-particle-first: $1 eröffnet den Satz und macht ihn zur Frage.
  question-particle-last: $1 am Ende kennzeichnet eine Frage. Die übrigen Wörter behalten ihre gewohnte Reihenfolge.
  question-particle-after-focus: $1 bildet eine Frage und steht direkt hinter dem Wort, nach dem gefragt wird.
  negation-before-verb: Das Verneinungswort steht vor dem Verb, das es verneint.
  negation-after-verb: Das Verneinungswort steht nach dem gebeugten Verb.
  negation-before-verb-in-subclause: In einem Nebensatz steht das Verneinungswort vor dem Verb.
  negation-before-denied: Das Verneinungswort steht direkt vor dem Teil, den es verneint.
  negation-after-denied: Nenne erst die Sache oder Eigenschaft und setze dann das Verneinungswort dahinter.
  negation-first: Das Verneinungswort eröffnet den Satz und verneint, was folgt.
  negation-last: Das Verneinungswort steht am Ende und verneint, was davor gesagt wurde.
  verb-after-negation: Erst kommt das Verneinungswort, dann das Verb, das es verneint.
  adverb-before-verb: Ein kurzes Wort, das die Aussage einschränkt oder färbt, steht vor der Handlung oder Beschreibung.
  adverb-after-verb: Ein kurzes Wort, das die Aussage einschränkt oder färbt, folgt auf das gebeugte Verb.
  comment-first: Ein Wort, mit dem man die ganze Aussage einschätzt, kann ihr vorangehen.
  particle-first: $1 eröffnet den Satz und kündigt an, welche Art von Äußerung folgt.
  particle-second: $1 kann keinen Satz eröffnen. Es folgt auf das erste Wort oder Satzglied.
  particle-last: $1 steht am Ende und färbt alles, was davor gesagt wurde.
  particle-before-focus: $1 steht direkt vor den Wörtern, die es hervorhebt. An anderer Stelle ändert es den Sinn.
  particle-after-focus: $1 steht direkt nach den Wörtern, die es hervorhebt. An anderer Stelle ändert es den Sinn.
  marker-before-verb: $1 steht vor dem Verb und zeigt, wann die Handlung stattfindet oder wie weit sie fortgeschritten ist.
  marker-after-verb: $1 folgt auf das Verb und zeigt, ob die Handlung abgeschlossen ist, andauert oder noch bevorsteht.
  response-first: Ein Gruß, eine Reaktion oder eine kurze Antwort kommt zuerst und gehört nicht zum folgenden Satz.
  address-first: Die Anrede am Anfang weckt Aufmerksamkeit. Sie steht außerhalb des eigentlichen Satzes.
  address-last: Die Anrede kann am Ende folgen, wenn alles gesagt ist.
  courtesy-before-verb: Das Höflichkeitswort steht vor dem Verb und macht die Bitte von Anfang an freundlicher.
  courtesy-last: Ein Höflichkeitswort am Ende macht den ganzen Satz freundlich.
  tag-last: Eine kurze angehängte Frage lädt das Gegenüber ein zuzustimmen.
  aside-after-phrase: Ein Einschub folgt auf die Wörter, die er erläutert. Der Satz wäre auch ohne ihn vollständig.
  fragment-alone: Eine kurze Antwort oder ein Ausruf braucht keinen ganzen Satz. Der Rest ergibt sich aus der Situation.
  linker-first: Das Bindewort leitet seinen Teilsatz ein und zeigt, wie er mit dem Rest zusammenhängt.
  linker-last: Das Bindewort schließt seinen Teilsatz ab und verknüpft ihn als Ganzes mit dem Rest.
  linker-between-clauses: Dieses Wort verbindet zwei gleichrangige Aussagen und steht zwischen ihnen. Beide behalten ihre Wortstellung.
  linker-opens-sentence: Ein Bindewort am Anfang knüpft an das zuvor Gesagte an.
  linker-after-subject: Dieses Bindewort steht mitten im Teilsatz, nach der Person oder Sache, um die es geht.
  linker-after-verb: Dieses Bindewort steht nicht am Satzanfang, sondern nach dem Verb.
  linker-before-verb: Dieses Bindewort steht vor der Handlung oder Beschreibung, die es einleitet.
  linker-takes-first-place: $1 besetzt die erste Stelle im Satz, deshalb folgt direkt das Verb.
  correlative-opens-main: $1 greift den Teilsatz davor auf und leitet ein, was daraus folgt.
  relative-word-first: Das Wort, das auf das Nomen zurückweist, eröffnet den Relativsatz, egal welche Rolle es dort spielt.
  opener-first: $1 eröffnet seinen Teilsatz, egal welche Rolle es dort spielt, und nimmt die zugehörigen Wörter mit nach vorn.
  relative-after-noun: Nenne erst die Person oder Sache. Der Relativsatz, der sie beschreibt, folgt danach.
  relative-before-noun: Erst kommt der ganze Relativsatz, dann das Nomen, das er beschreibt.
  clause-before-main: Der Teilsatz mit dem Hintergrund kommt zuerst und führt zur Hauptaussage hin.
  clause-after-main: Erst kommt die Hauptaussage. Dieser Teilsatz folgt und erklärt oder ergänzt sie.
  content-before-verb: Was gesagt, gedacht oder gewollt wird, kommt zuerst. Das Verb, das es wiedergibt, folgt danach.
  content-after-verb: Was gesagt, gedacht oder gewollt wird, folgt auf das Verb, das es einleitet.
  quotative-after-quote: $1 schließt die wiedergegebenen Worte oder Gedanken ab, wie ein gesprochenes Anführungszeichen.
  converb-before-main: Dieses Verb beendet seinen Teilsatz in einer verbindenden Form. Sie zeigt, dass die Haupthandlung noch kommt.
  infinitive-last: Der Infinitiv steht am Ende seiner Gruppe, nach allen Wörtern, die zu ihm gehören.
  infinitive-first: Diese Verbform braucht kein eigenes Subjekt. Sie eröffnet ihre Gruppe, und die näheren Angaben folgen.
  reporting-verb-after-quote: Nach wörtlicher Rede steht das Verb des Sagens vor der Person, die spricht.
  subject-after-particle: Auf $1 kann nicht direkt ein Verb folgen. Erst kommt das Subjekt, als Nomen oder als angehängtes Pronomen.
  adjective-before-noun: Ein Adjektiv steht vor seinem Nomen.
  adjective-after-noun: Erst kommt das Nomen, dann das Wort, das es beschreibt.
  word-before-noun: $1 steht vor dem Nomen, zu dem es gehört.
  word-after-noun: $1 steht nach dem Nomen, zu dem es gehört.
  word-before-word: Kommen beide zusammen vor, steht $1 vor $2.
  owner-before-thing: Erst wird der Besitzer genannt, dann das, was ihm gehört.
  owner-after-thing: Erst wird die Sache genannt, dann, wem sie gehört.
  definite-known: $1 zeigt, dass das Gegenüber weiß, welche Person oder Sache gemeint ist.
  indefinite-new: $1 führt eine Person oder Sache ein, die das Gegenüber noch nicht kennt.
  definite-ending: Kein eigenes Wort, sondern eine Endung zeigt, dass etwas Bestimmtes, Bekanntes gemeint ist.
  definite-for-general: Meint ein Nomen eine ganze Gattung oder einen Begriff im Allgemeinen, steht es in der bestimmten Form.
  definite-repeated: Ist das Nomen bestimmt, wird auch das Wort, das es beschreibt, als bestimmt gekennzeichnet.
  no-article: Ein Nomen steht ohne Artikel, wenn es keine bestimmte Sache meint, sondern eine Rolle, einen Stoff oder eine Gattung.
  partitive-amount: $1 bezeichnet eine unbestimmte Menge von etwas, nicht das Ganze.
  article-agrees: Der Artikel richtet sich in seiner Form nach dem Nomen.
  adjective-agrees: Ein Adjektiv richtet sich in seiner Form nach der Person oder Sache, die es beschreibt.
  adjective-ending-after: Die Endung eines Adjektivs hängt davon ab, was davor steht, hier $1.
  adjective-is-verb: Ein Adjektiv kann selbst als Verb dienen und braucht deshalb kein Wort für „sein“.
  word-agrees-with: $1 richtet sich in seiner Form nach $2 und ändert sich mit diesem Wort.
  noun-gender: Das Geschlecht von $1 ist $2, und die zugehörigen Wörter müssen dazu passen.
  noun-class-agrees: Das Nomen $1 gehört zu einer Klasse. Wörter, die sich darauf beziehen, tragen deren Kennzeichen.
  things-plural-as-singular: Bezeichnet ein Plural Dinge und keine Menschen, bleiben die zugehörigen Wörter im Singular.
  plural-form: Es sind mehrere gemeint, deshalb steht das Wort im Plural.
  plural-with: $1 zeigt, dass mehrere gemeint sind.
  word-never-changes: In dieser Verwendung bleibt $1 unverändert und passt sich keinem anderen Wort an.
  doubling: Ein verdoppeltes Wort kann Vielfalt oder Wiederholung ausdrücken oder stärker oder schwächer wirken.
  singular-after-number: Die Zahl oder das Mengenwort sagt schon, wie viele es sind. Deshalb bleibt das Nomen im Singular.
  number-takes-form: "Bei $1 steht das, was gezählt oder gemessen wird, in dieser Form: $2."
  dual-for-two: Für genau zwei Personen oder Dinge gibt es eine eigene Form, die sich vom Plural unterscheidet.
  classifier-needed: Um etwas zu zählen oder darauf zu zeigen, brauchst du ein Zählwort wie $1.
  classifier-for-noun: "Jede Art von Dingen hat ihr eigenes Zählwort: $1 gehört zu $2."
  preposition-takes-case: "Nach $1 stehen das Nomen und seine Begleiter in dieser Form: $2."
  postposition-takes-case: "$1 folgt auf sein Nomen, und das Nomen steht in dieser Form: $2."
  verb-takes-case: "Die Ergänzung zu $1 steht in dieser Form: $2. Lerne beides zusammen."
  subject-case: "Das Subjekt steht in dieser Form: $1. Daran erkennt man es an jeder Stelle im Satz."
  object-case: "Die Person oder Sache, die von der Handlung betroffen ist, steht in dieser Form: $1."
  receiver-case: "Die Person, der man etwas gibt, zeigt oder sagt, steht in dieser Form: $1."
  owner-case: "Die Person oder Sache, zu der etwas gehört, steht in dieser Form: $1."
  experiencer-case: "Die Person, die etwas fühlt, braucht oder hat, steht in dieser Form: $1."
  complement-case: "Bei diesem Verb steht das, was jemand ist oder wird, in dieser Form: $1."
  location-case: "Um zu sagen, wo etwas ist oder geschieht, brauchst du diese Form: $1."
  destination-case: "Um zu sagen, wohin eine Bewegung führt, brauchst du diese Form: $1."
  source-case: "Um zu sagen, wo etwas beginnt oder woher es kommt, brauchst du diese Form: $1."
  means-case: "Werkzeug, Verkehrsmittel oder Begleitung stehen in dieser Form: $1."
  time-case: "Solche Zeitangaben stehen in dieser Form: $1."
  negation-case: "Im verneinten Satz steht das, was fehlt oder verneint wird, in dieser Form: $1."
  address-form: Ein Name oder Titel hat eine besondere Form, wenn man die Person ruft oder anspricht.
  specific-object-marked: Ein Objekt wird gekennzeichnet, wenn ein bestimmtes gemeint ist, aber nicht, wenn es ein beliebiges sein kann.
  animate-object: Ist das Objekt ein Mensch oder ein Tier, wird es anders gekennzeichnet als eine Sache.
  whole-or-partial-object: Die Form des Objekts zeigt, ob die Handlung es ganz erfasst oder ob sie nur einen Teil betrifft oder unvollendet bleibt.
  ergative-doer: Bei solchen Verben wird die handelnde Person besonders gekennzeichnet, wenn die Handlung abgeschlossen ist.
  topic-marker: $1 kennzeichnet das Thema des Satzes. Der Rest sagt etwas darüber aus.
  subject-marker: "$1 kennzeichnet das Subjekt: wer oder was handelt, da ist oder beschrieben wird."
  object-marker: "$1 kennzeichnet das Objekt: die Person oder Sache, die von der Handlung betroffen ist."
  receiver-marker: $1 kennzeichnet die Person, die etwas bekommt oder für die etwas getan wird.
  place-marker: $1 gibt an, wo jemand oder etwas ist.
  action-place-marker: $1 gibt an, wo eine Handlung stattfindet, und nicht, wo sich etwas bloß befindet.
  destination-marker: $1 gibt an, wohin eine Bewegung führt.
  source-marker: $1 gibt an, wo etwas beginnt oder woher es kommt.
  time-marker: $1 gibt an, wann etwas geschieht.
  means-marker: $1 gibt das Werkzeug, das Verkehrsmittel oder die Methode an.
  position-noun: $1 bezeichnet eine Lage und sagt zusammen mit einem Nomen, wo genau etwas ist.
  modifier-linker: $1 verbindet eine Beschreibung mit dem Wort, das sie beschreibt.
  possession-with: $1 verbindet den Besitzer mit dem, was ihm gehört.
  possessive-ending: Eine Endung am Wort für die Sache zeigt, wem sie gehört.
  possessive-agrees: Das besitzanzeigende Wort richtet sich nach der Sache, die jemandem gehört.
  own-possessive: Ist der Besitzer zugleich das Subjekt desselben Teilsatzes, steht $1.
  ezafe-link: Ein Bindevokal am Nomen verknüpft es mit der Beschreibung oder dem Besitzer dahinter.
  construct-state: Zwei Nomen bilden eine Kette, die Sache steht vor dem Besitzer. Nur das letzte kann den Artikel tragen.
  pronoun-in-word: Das Pronomen steht hier nicht für sich, sondern steckt in einem anderen Wort.
  pronoun-repeats-noun: $1 verweist auf eine Person oder Sache, die im Satz noch einmal genannt wird. Diese Konstruktion verwendet beides.
  reflexive-verb: In dieser Bedeutung steht das Verb mit $1, das auf das Subjekt zurückweist.
  inclusive-we: "Beides meint die eigene Gruppe: $1 schließt das Gegenüber ein, $2 nicht."
  verb-agrees: Das Verb richtet sich in seiner Form nach dem Subjekt.
  verb-agrees-gender: Diese Verbform zeigt auch das Geschlecht des Subjekts.
  verb-agrees-with-object: In dieser Konstruktion richtet sich das Verb nach der betroffenen Sache, nicht nach der handelnden Person.
  verb-form-after: "Nach $1 steht das Verb in dieser Form: $2."
  verb-form-before: "Vor $1 steht das Verb in dieser Form: $2."
  plain-verb-with: Das Verb, das zu $1 gehört, bleibt in der Grundform, ohne jeden Zusatz.
  one-verb-changes: Nur ein Verb der Gruppe zeigt Person und Zeit. Das andere behält eine feste Form.
  verb-linker: $1 verbindet ein Verb mit dem Wort, von dem es abhängt.
  auxiliary-forms-tense: "Das Hilfsverb $1 bildet mit dem Hauptverb diese Form: $2."
  auxiliary-choice: "Jedes Verb hat für die Vergangenheit sein festes Hilfsverb: Zu $1 gehört $2."
  helper-carries-tense: Fragen und Verneinungen brauchen das Hilfsverb $1. Es zeigt anstelle des Hauptverbs die Zeitform.
  negative-verb: "$1 ist ein Verneinungsverb: Es dient als Verb und verneint zugleich."
  negative-in-verb: Die Verneinung steckt im Verb, ein eigenes Wort ist also nicht nötig.
  negative-concord: $1 allein verneint noch nicht. Auch das Verb muss verneint sein.
  single-negative: $1 verneint den Satz bereits, deshalb kommt keine zweite Verneinung hinzu.
  split-verb: $1 ist ein Verb aus zwei Teilen, die im Satz getrennt stehen können.
  light-verb: $1 bildet zusammen mit einem anderen Wort ein Verb. Die Bedeutung trägt das andere Wort.
  compound-verb-nuance: Nach einem anderen Verb verliert $1 seine eigene Bedeutung und zeigt den Abschluss, die Richtung oder wem die Handlung nützt.
  perfective-for-whole: Diese Verbform stellt die Handlung als einmaliges, abgeschlossenes Ganzes dar.
  imperfective-for-ongoing: Diese Verbform stellt die Handlung als andauernd oder wiederholt dar, ohne auf ihr Ende zu blicken.
  perfect-for-result: Diese Form blickt auf etwas zurück, das geschehen ist und jetzt noch eine Rolle spielt.
  present-for-habit: Diese Verbform sagt, was regelmäßig geschieht oder allgemein gilt.
  present-for-future: Das Präsens steht für die Zukunft, wenn die Zeit aus dem übrigen Satz hervorgeht.
  present-for-continuing: Was früher begonnen hat und noch andauert, steht im Präsens.
  perfect-for-continuing: Was früher begonnen hat und noch andauert, steht im Perfekt, nicht im Präsens.
  tense-matches-time: Die Zeitform des Verbs muss zu der Zeit passen, die der übrige Satz vorgibt.
  new-situation: "$1 zeigt, dass sich die Lage geändert hat: Jetzt ist es anders als vorher."
  lasting-state: $1 zeigt einen Zustand, der durch eine Handlung entstanden ist und danach anhält.
  subjunctive-for-unreal: Für Gewünschtes, Bezweifeltes oder nur Vorgestelltes hat das Verb eine andere Form als für Tatsachen.
  hearsay-form: Diese Verbform zeigt, dass man etwas gehört oder gefolgert, aber nicht selbst gesehen hat.
  linking-verb-form: Die Form $1 verbindet diese Handlung mit dem nächsten Verb, das die Zeit für beide anzeigt.
  motion-verb-kind: Verben der Fortbewegung unterscheiden, wie man unterwegs ist oder ob einmal oder mehrmals. Hier passt $1.
  actor-voice: Diese Verbform stellt die handelnde Person in den Mittelpunkt des Satzes.
  object-voice: Diese Verbform stellt die betroffene Person oder Sache in den Mittelpunkt des Satzes.
  transitive-pair: $1 steht, wenn etwas von selbst geschieht, und $2, wenn jemand es bewirkt.
  be-for-identity: Mit $1 sagt man, wer jemand oder was etwas ist.
  be-for-state: $1 sagt, wie oder wo eine Person oder Sache ist, und nicht, was sie ist.
  animate-or-thing: Verwende $1 für Lebewesen und $2 für Dinge.
  vowel-harmony: Der Vokal einer Endung oder Partikel passt sich den Vokalen davor an.
  form-by-next-sound: Die Form $1 richtet sich nach dem ersten Laut des nächsten Wortes.
  form-by-previous-sound: Die Form $1 richtet sich nach dem letzten Laut davor.
  stem-changes: Bei $1 ändert sich nicht nur die Endung, sondern auch der Stamm. Lerne die Formen deshalb einzeln.
  contraction: Trifft $1 auf $2, verschmelzen beide zu einem Wort.
  polite-you: Mit $1 spricht man jemanden respektvoll an, etwa Fremde oder Ältere.
  polite-ending: $1 drückt Höflichkeit gegenüber der angesprochenen Person aus, ohne den Sinn zu ändern.
  honorific-form: $1 zeigt Respekt vor der Person, über die man spricht. Verwende es nicht für dich selbst.
  humble-form: Mit $1 spricht man bescheiden von der eigenen Seite und ehrt so die andere Person.
  kin-term-as-pronoun: Man bezeichnet Menschen mit einem Wort, das zu Alter und Beziehung passt, hier $1.
  subject-in-verb: Die Verbform zeigt schon, wer gemeint ist. Ein Pronomen als Subjekt steht deshalb nur zur Betonung.
  left-unsaid: Was sich aus der Situation ergibt, ob Person oder Sache, bleibt ungesagt.
  no-verb-be: Hier ist kein Verb für „sein“ nötig. Es genügt, die beiden Teile nebeneinanderzustellen.
  time-from-context: Das Verb hat keine Zeitformen. Wann etwas geschieht, zeigen Zeitangaben oder die Situation.
  impersonal-no-subject: Dieser Satz beschreibt eine Situation, in der niemand handelt. Deshalb hat er kein Subjekt.
  no-linker-needed: Die Teilsätze stehen einfach nebeneinander. Reihenfolge und Sinn zeigen, wie sie zusammenhängen.
  verb-singular-before-subject: Steht das Verb vor seinem Subjekt, bleibt es im Singular, egal wie viele gemeint sind. Es richtet sich nur nach dem Geschlecht.
  number-opposite-gender: Die Zahlen drei bis zehn haben bei männlichen Nomen die weibliche Endung, bei weiblichen Nomen dagegen nicht.
  subjunctive-for-future: Nach $1 steht ein Ereignis, das noch bevorsteht, im Konjunktiv, nicht im gewöhnlichen Präsens oder Futur.
  form-of-word: "$1 hat für diese Verwendung eine eigene Form: $2."
  person-ending-on: Die Endung, die zeigt, wer gemeint ist, wird hier an $1 angehängt.
  subject-as-owner: In solchen Teilsätzen wird das Subjekt wie ein Besitzer gekennzeichnet, und das Verb bekommt die passende besitzanzeigende Endung.
  neutral-degree-word: Ein Adjektiv allein klingt nach einem Vergleich. $1 macht daraus eine schlichte Aussage und muss nicht „sehr“ bedeuten.
  sums-up-before-verb: $1 fasst alle zuvor genannten Personen, Dinge oder Fälle zusammen und steht vor dem Verb.
  result-reachable: $1 steht zwischen einer Handlung und ihrem Ergebnis und sagt, ob sich dieses Ergebnis erreichen lässt.
  word-needed: Ohne $1 ist diese Konstruktion unvollständig.
  word-not-needed: Die anderen Wörter reichen schon aus, $1 ist hier also zu viel.
  fixed-pair: "$1 und $2 bilden ein Paar: Das eine verlangt das andere."
  fixed-expression: $1 ist eine feste Wendung. Lerne sie als Ganzes, ohne Wörter oder Reihenfolge zu ändern.
  verb-takes-preposition: Die Ergänzung zu $1 wird mit $2 angeschlossen. Lerne beides zusammen.
  verb-takes-direct-object: Bei $1 wird das Objekt direkt angeschlossen, ohne verbindendes Wort.
  word-for-this-sense: In dieser Bedeutung heißt es $1. Das ähnliche $2 verwendet man in anderen Fällen.
  form-needed: "Die Konstruktion verlangt diese Form: $1."
  form-matches-speaker: Dieses Wort hängt davon ab, wer spricht, etwa ein Mann oder eine Frau.
  form-matches-listener: "Die Form muss zu den Angesprochenen passen: zu Geschlecht und Anzahl und dazu, wie gut man sich kennt."
  negation-with: Solche Sätze werden mit $1 verneint.
  negation-around-verb: "Die Verneinung hat zwei Teile: $1 steht vor dem Verb, $2 dahinter."
  question-with: Mit $1 wird aus einer Aussage eine Frage, auf die man mit Ja oder Nein antwortet.
  question-by-intonation: Eine Frage kann die Wortstellung einer Aussage behalten. Man erkennt sie dann nur am Tonfall oder am Fragezeichen.
  question-by-alternatives: Du fragst, indem du die bejahte und die verneinte Form zusammen anbietest, wie in $1.
  have-with: "$1 sagt, dass jemand etwas hat: Der Besitzer ist das Subjekt, die Sache das Objekt."
  have-as-existence: Statt „haben“ sagt man mit $1, dass etwas bei jemandem oder für jemanden da ist.
  existence-with: $1 sagt, dass es etwas gibt oder dass es an einem Ort ist.
  absence-with: $1 sagt, dass etwas nicht da ist oder dass jemand es nicht hat.
  like-with: Bei $1 ist die Person das Subjekt, und was sie mag, ist das Objekt.
  liked-thing-is-subject: Bei $1 ist nicht die Person das Subjekt, sondern das, was ihr gefällt oder was sie möchte.
  want-with: $1 sagt, was jemand haben oder tun möchte.
  command-form: Für eine Aufforderung nimmst du die Befehlsform des Verbs. Wer gemeint ist, muss nicht genannt werden.
  negative-command-with: Mit $1 sagst du jemandem, dass er etwas nicht tun soll.
  suggestion-with: Mit $1 schlägt man vor, etwas gemeinsam zu tun.
  ability-with: $1 sagt, dass jemand etwas tun kann.
  skill-or-possibility: $1 steht für etwas, das man gelernt hat, $2 für das, was die Umstände erlauben.
  past-with: $1 zeigt, dass die Handlung schon geschehen ist.
  past-negation-with: Mit $1 sagst du, dass etwas nicht geschehen ist.
  future-with: $1 zeigt, dass die Handlung noch bevorsteht.
  plan-with: $1 stellt eine Handlung als etwas dar, das jemand vorhat.
  progressive-with: $1 zeigt, dass die Handlung zum gemeinten Zeitpunkt gerade abläuft.
  simple-form-for-progress: Die gewöhnliche Verbform steht auch für das, was gerade geschieht. Eine Zeitangabe kann das verdeutlichen.
  adverb-with: $1 macht aus einer Eigenschaft die Art und Weise, wie man etwas tut.
  comparative-with: $1 zeigt, dass eine Eigenschaft beim einen stärker ausgeprägt ist als beim anderen.
  than-with: $1 kennzeichnet, womit etwas verglichen wird.
  superlative-with: $1 hebt hervor, wer oder was eine Eigenschaft im höchsten Maß hat.
  equality-with: $1 sagt, dass zwei Personen oder Dinge eine Eigenschaft im gleichen Maß haben.
  necessity-with: $1 sagt, dass etwas getan werden muss.
  advice-with: $1 stellt eine Handlung als ratsam dar, nicht als Pflicht.
  reason-with: $1 kennzeichnet den Grund. Der andere Teil nennt, was damit erklärt wird.
  contrast-with: $1 verbindet zwei Gedanken, wenn der zweite anders ausfällt, als der erste erwarten lässt.
  consequence-with: $1 führt von einer Tatsache zu dem, was daraus folgt.
  request-with: $1 macht aus einem Befehl eine höfliche Bitte.
  experience-with: Bei $1 geht es darum, ob jemand etwas irgendwann im Leben erlebt hat.
  already-with: $1 sagt, dass etwas inzwischen geschehen ist, vielleicht früher als erwartet.
  still-with: $1 sagt, dass ein Zustand unverändert andauert.
  not-yet-with: $1 steht, wenn etwas bisher nicht geschehen ist, aber noch erwartet wird.
  that-clause-with: $1 macht eine ganze Aussage zu dem, was jemand sagt, denkt oder weiß.
  when-with: $1 macht ein Ereignis zur Zeitangabe für ein anderes.
  relative-with: $1 verbindet einen Relativsatz mit einem Nomen und hilft zu klären, wer oder was gemeint ist.
  relative-word-form: Das Relativpronomen richtet sich nach dem beschriebenen Nomen, sein Fall aber nach seiner Rolle im Relativsatz.
  relative-by-verb-form: Mit der Verbform $1 kann ein ganzer Teilsatz ein Nomen beschreiben, ohne Relativpronomen.
  relative-correlative: $1 eröffnet einen Relativsatz, und $2 weist im Hauptsatz darauf zurück.
  condition-with: $1 kennzeichnet eine Bedingung, die wirklich eintreten kann. Der andere Teilsatz nennt die Folge.
  unless-with: $1 kennzeichnet den einzigen Fall, in dem die Hauptaussage nicht gilt.
  as-long-as-with: $1 sagt, dass das eine gilt, solange auch das andere gilt.
  background-and-event: $1 zeigt, was gerade im Gange war, und $2 das Ereignis, das währenddessen eintrat.
  before-with: "$1 kennzeichnet die spätere Handlung: Das Hauptereignis geschieht davor."
  after-with: $1 kennzeichnet die Handlung, die zuerst abgeschlossen ist. Das Hauptereignis geschieht danach.
  purpose-with: "$1 kennzeichnet den Zweck der Handlung: das Ziel, das jemand erreichen möchte."
  purpose-for-other-with: "$1 kennzeichnet ein Ziel mit eigenem Subjekt: Jemand handelt, damit etwas anderes geschehen kann."
  reported-tense-shifts: Gibt man wieder, was früher gesagt wurde, rückt das Verb eine Stufe weiter in die Vergangenheit.
  reported-tense-stays: Wiedergegebene Worte behalten die Zeitform, in der sie gesagt wurden.
  indirect-question-with: $1 kennzeichnet eine Frage, die in einen anderen Satz eingebettet ist.
  indirect-question-order: Eine eingebettete Frage hat die Wortstellung eines Nebensatzes, nicht die einer direkten Frage.
  ask-someone-with: $1 kennzeichnet die Handlung, um die man jemanden bittet oder zu der man ihn auffordert.
  duration-with: $1 gibt an, wie lange etwas dauert.
  since-with: $1 misst die Zeit vom Beginn einer Sache bis jetzt.
  past-habit-with: $1 sagt, was früher regelmäßig geschah und heute vielleicht nicht mehr.
  start-stop-with: $1 tritt zu einer Handlung und sagt, dass sie beginnt, weitergeht oder aufhört.
  become-with: $1 zeigt den Übergang in einen neuen Zustand.
  passive-with: Mit $1 geht es im Satz darum, was mit jemandem oder etwas gemacht wird. Wer es tut, kann offenbleiben.
  agent-with: $1 gibt an, wer handelt, wenn im Satz die betroffene Person oder Sache im Mittelpunkt steht.
  people-in-general-with: $1 sagt, was Menschen im Allgemeinen tun, ohne jemanden zu nennen.
  possibility-with: $1 stellt etwas als möglich dar, nicht als sicher.
  deduction-with: $1 kennzeichnet einen Schluss, den man aus Anzeichen zieht.
  seeming-with: $1 gibt einen Eindruck wieder, ohne ihn als Tatsache hinzustellen.
  too-much-with: $1 sagt, dass etwas über das richtige Maß hinausgeht.
  enough-with: $1 sagt, dass etwas das nötige Maß erreicht.
  although-with: $1 räumt eine Tatsache ein. Die Hauptaussage gilt trotzdem.
  unreal-condition-with: $1 kennzeichnet eine Bedingung, die nur gedacht ist und nicht der Wirklichkeit entspricht.
  unreal-result-with: $1 zeigt, was die Folge wäre, wenn die Dinge anders lägen.
  past-form-for-unreal: Die Vergangenheitsform meint hier nichts Vergangenes, sondern zeigt den Abstand zur Wirklichkeit.
  wish-with: $1 drückt den Wunsch aus, dass etwas anders wäre, als es ist.
  unreal-past-with: Mit $1 stellt man sich eine Vergangenheit vor, die es nicht gab. Ändern lässt sich daran nichts mehr.
  should-have-with: $1 blickt auf das zurück, was richtig gewesen wäre, und deutet an, dass es anders kam.
  have-done-with: $1 zeigt, dass das Subjekt die Arbeit veranlasst und jemand anderes sie erledigt.
  causative-with: $1 zeigt, dass eine Person oder Sache eine andere zu etwas bringt.
  permission-with: $1 zeigt, dass jemand etwas tun darf.
  degree-result-with: $1 verbindet ein hohes Maß mit der Folge, die sich daraus ergibt.
  the-more-with: $1 kennzeichnet eine Veränderung und $2 eine zweite, die mit ihr Schritt hält.
  in-step-with: $1 zeigt, dass sich das eine zusammen mit dem anderen verändert.
  earlier-past-with: $1 zeigt, dass etwas schon vor einem anderen Zeitpunkt in der Vergangenheit geschehen war.
  as-soon-as-with: $1 zeigt, dass ein Ereignis unmittelbar auf ein anderes folgt.
  until-with: $1 gibt an, bis wann etwas andauert.
  empty-negative: Bei $1 trägt das Verb eine Verneinung, die zur Konstruktion gehört und nichts verneint.
  not-only-with: $1 sagt, dass der erste Punkt nicht alles ist, und $2 fügt einen weiteren hinzu.
  either-or-with: $1 stellt Möglichkeiten nebeneinander, von denen eine gelten soll.
  neither-nor-with: Mit $1 werden die genannten Möglichkeiten der Reihe nach ausgeschlossen.
  whose-with: $1 beschreibt eine Person oder Sache durch etwas, das zu ihr gehört.
  where-clause-with: $1 beschreibt einen Ort durch das, was dort geschieht.
  extra-information: Dieser Teil fügt nebenbei etwas hinzu. Wer oder was gemeint ist, wäre auch ohne ihn klar.
  instead-with: $1 kennzeichnet, was zugunsten von etwas anderem wegfällt.
  without-doing-with: $1 kennzeichnet eine Handlung, die ausbleibt, während die Haupthandlung stattfindet.
  preference-with: $1 wägt zwei Möglichkeiten ab und zeigt, welche man vorzieht.
  hearsay-with: Mit $1 gibt man weiter, was gesagt oder geglaubt wird, ohne sich dafür zu verbürgen.
  demand-takes-form: "Was empfohlen oder verlangt wird, ist noch keine Tatsache. Deshalb steht das Verb in dieser Form: $1."
  whereas-with: $1 stellt zwei Tatsachen gegenüber und zeigt, wie sie sich unterscheiden.
  despite-with: $1 kennzeichnet ein Hindernis, das am Ergebnis nichts ändert.
  even-if-with: $1 nimmt einen Fall an und sagt, dass das Ergebnis dasselbe bliebe.
  single-out-with: "$1 hebt einen Teil des Satzes hervor: genau diesen und keinen anderen."
  lead-up-with: Der Teil mit $1 weckt eine Erwartung, und der Rest des Satzes liefert das Entscheidende.
  no-matter-with: "$1 lässt das Maß oder die Wahl offen: Das Ergebnis ist in jedem Fall dasselbe."
  whether-or-not-with: $1 umfasst beide Möglichkeiten und sagt, dass keine etwas am Ergebnis ändert.
  mixed-condition: Die Bedingung nimmt eine andere Vergangenheit an, und die Folge sagt, wie es dann heute wäre.
  past-deduction-with: Mit $1 schließt man aus dem, was man jetzt weiß, auf das, was vorher wohl geschehen ist.
  accompanying-with: $1 kennzeichnet eine Handlung oder einen Zustand als Begleitung der Haupthandlung.
  shared-subject: Dieser kurze Teilsatz hat kein eigenes Subjekt. Es gilt das Subjekt des Hauptverbs.
  action-as-noun-with: $1 behandelt eine Handlung wie ein Nomen, sodass sie Subjekt oder Objekt sein kann.
  formal-link-with: Mit $1 nennt man förmlich, worauf sich eine Aussage stützt oder bezieht.
  tendency-with: $1 sagt, dass etwas oft geschieht, ohne zu behaupten, es sei immer so.
  partial-denial-with: $1 verneint nur einen Teil oder eine Lesart der Aussage. Der Rest kann trotzdem stimmen.
  provided-with: "$1 nennt eine Voraussetzung: Die Zusage gilt nur, wenn diese erfüllt ist."
  in-case-with: $1 kennzeichnet etwas, das eintreten könnte und für das man besser vorsorgt.
  otherwise-with: $1 leitet ein, was geschieht, wenn das eben Gesagte nicht getan wird.
  only-after-with: $1 betont, dass etwas zu diesem Zeitpunkt geschieht und nicht früher.
  as-if-with: $1 vergleicht die Situation mit einer, die nur gedacht ist.
  just-as-with: "$1 zieht eine Parallele: Was im einen Fall gilt, gilt auch im anderen."
  let-alone-with: "$1 verbindet zwei Fälle: Wenn schon der eine fraglich ist, ist der andere ausgeschlossen."
  far-from-with: $1 weist eine Beschreibung zurück und legt nahe, dass eher das Gegenteil stimmt.
  not-so-much-with: $1 wägt zwei Beschreibungen ab und verwirft die eine zugunsten der treffenderen.
  double-negative: Zwei Verneinungen heben sich hier auf und ergeben eine vorsichtige oder betonte Bejahung.
  understatement-with: $1 drückt es trocken aus und gibt dabei viel mehr zu verstehen.
  rhetorical-question: Diese Frage erwartet keine Antwort. Sie wirkt dadurch, dass die Antwort auf der Hand liegt.
  parallel-halves: Beide Hälften sind gleich gebaut. So fallen die Wörter auf, die sich unterscheiden.
  formal-duty-with: In förmlichen Texten legt $1 fest, wozu jemand verpflichtet ist.
  formal-right-with: In förmlichen Texten gibt $1 an, wozu jemand berechtigt ist.
  remote-condition-with: $1 führt förmlich einen Fall ein, der unwahrscheinlich, aber möglich ist.
  extent-with: Bei $1 geht es nicht darum, ob etwas zutrifft, sondern in welchem Maß.
  deny-inference-with: $1 lässt eine Tatsache gelten, weist aber den Schluss zurück, den man daraus ziehen könnte.
  soften-with: $1 macht eine Aussage weniger direkt und lässt Raum für die Sicht des Gegenübers.
  tactful-refusal-with: Mit $1 klingt eine Absage nach Bedauern oder äußeren Umständen statt nach fehlendem Willen.
  literary-form: $1 gehört zur gehobenen oder literarischen Sprache. Im Alltag sagt man es einfacher.
  foreshadow-with: $1 blickt von einem Zeitpunkt in der Vergangenheit auf das voraus, was noch kommen sollte.
  nested-clauses: Ein Teilsatz steckt in einem anderen. Jeder behält seine Wortstellung und zählt im größeren als ein Baustein.
  were-it-not-with: Mit $1 denkt man sich etwas weg, um zu zeigen, dass es entscheidend war.
  on-the-verge-with: $1 versetzt uns in den Augenblick, kurz bevor etwas geschieht.
  nearly-with: $1 sagt, dass etwas beinahe geschehen wäre.
  repeat-left-out: Wörter, die sich nur wiederholen würden, fallen weg. Man ergänzt sie aus der anderen Hälfte.
  stand-in-word: $1 vertritt schon Gesagtes, damit man es nicht wiederholen muss.
  former-latter-with: $1 verweist auf das erste von zwei genannten Dingen, $2 auf das zweite.
  respectively-with: "$1 ordnet zwei Aufzählungen der Reihe nach einander zu: das Erste dem Ersten, das Zweite dem Zweiten."
  concede-return-with: $1 räumt etwas ein, und $2 führt zu dem zurück, was man eigentlich sagen will.
  all-the-more-with: $1 sagt, dass etwas aus einem bestimmten Grund noch stärker gilt als ohnehin.
  verb-partner-position: "Eine Vorsilbe oder ein Wort, das eng zum Verb gehört, steht normalerweise direkt davor. Bei einer Verneinung, einem betonten Wort oder einer Aufforderung rückt es dahinter."
  verb-marks-definite-object: "Das Verb hat zwei Reihen von Endungen: eine für ein bestimmtes Objekt und eine für alle anderen Fälle, auch ohne Objekt."
  verb-after-clitics: "Kurze, unbetonte Wörter nehmen zuerst ihren festen Platz ein, und das Verb kommt danach."
