labels:
  DEFINITE: the
  INDEFINITE: a, some
  SINGULAR: singular
  PLURAL: plural
  DUAL: form for two
  MASCULINE: masculine
  FEMININE: feminine
  NEUTER: neuter
  COMMON_GENDER: common gender
  ANIMATE: living
  INANIMATE: not living
  NOUN_CLASS: noun class
  CLASSIFIER: counting word
  FIRST_PERSON: first person
  SECOND_PERSON: second person
  THIRD_PERSON: third person
  INCLUSIVE: including you
  EXCLUSIVE: not including you
  SUBJECT: subject
  OBJECT: object
  TOPIC: topic
  FOCUS: focus
  EMPHASIS: emphasis
  CONTRAST: contrast
  NOMINATIVE: nominative
  ACCUSATIVE: accusative
  GENITIVE: genitive
  DATIVE: dative
  INSTRUMENTAL: instrumental
  LOCATIVE: locative
  PREPOSITIONAL: prepositional
  ABLATIVE: ablative
  VOCATIVE: calling form
  PARTITIVE: partitive
  ERGATIVE: doer form
  OBLIQUE: oblique
  COMITATIVE: together with
  ABESSIVE: without
  INESSIVE: inside
  ELATIVE: out of
  ILLATIVE: into
  ADESSIVE: on, at
  ALLATIVE: to, toward
  SUPERESSIVE: on
  SUBLATIVE: onto
  DELATIVE: off, about
  ESSIVE: as
  TRANSLATIVE: turning into
  TERMINATIVE: up to
  POSSESSIVE: possessive
  CONSTRUCT: linked noun form
  EZAFE: linking vowel
  PRESENT: present
  PAST: past
  FUTURE: future
  PERFECT: perfect
  PAST_PERFECT: earlier past
  IMPERFECT: ongoing past
  AORIST: simple past
  PROGRESSIVE: in progress
  HABITUAL: habitual
  PERFECTIVE: completed
  IMPERFECTIVE: ongoing or repeated
  EXPERIENTIAL: past experience
  RESULTATIVE: result
  DURATIVE: lasting state
  CHANGE_OF_STATE: new situation
  DIRECTIONAL: direction
  INDICATIVE: indicative
  SUBJUNCTIVE: subjunctive
  CONDITIONAL: conditional
  IMPERATIVE: command
  JUSSIVE: jussive
  OPTATIVE: wish
  VOLITIONAL: intention
  NECESSITATIVE: necessity
  POTENTIAL: able to
  EVIDENTIAL: reported or inferred
  PRESUMPTIVE: supposition
  INFINITIVE: infinitive
  SUPINE: supine
  STEM: stem
  PARTICIPLE: participle
  GERUND: gerund
  CONVERB: linking verb form
  VERBAL_NOUN: action noun
  ATTRIBUTIVE: describing form
  ADVERBIAL: adverb form
  PASSIVE: passive
  CAUSATIVE: make or let
  REFLEXIVE: oneself
  RECIPROCAL: each other
  APPLICATIVE: done for someone
  ACTOR_VOICE: doer in focus
  OBJECT_VOICE: object in focus
  LOCATIVE_VOICE: goal in focus
  COMPARATIVE: more
  SUPERLATIVE: most
  FAMILIAR: familiar
  POLITE: polite
  HONORIFIC: respectful
  HUMBLE: humble
  SOFTENER: softening word
  QUESTION: question
  RELATIVE: who, which, that
  LINKER: linking word
  QUOTATIVE: quoting word
  NOMINALIZER: makes a noun
  NEGATIVE: negative
  AUXILIARY: helping verb
  COPULA: to be
  PLACEHOLDER: placeholder
  IMPERSONAL: impersonal
  PARTICLE: particle
  PART: other part

notes:
  # Order: subject
  subject-first: The subject normally opens its clause, so the listener knows at once who or what is meant.
  subject-before-verb: "The subject comes before the verb: first who or what, then what they do."
  subject-after-verb-second: When something else opens the sentence, the verb keeps second place and the subject moves behind it.
  subject-after-verb: The verb is named first, and the subject follows to say who or what is meant.
  subject-after-verb-in-question: In a question, the subject moves behind the verb, or behind the helping verb if there is one.
  subject-before-complement: First name the person or thing, then say what it is or what it is like.
  subject-after-complement: The description comes first, and the person or thing that it describes follows.
  new-subject-last: A subject that is news to the listener is saved for the end.
  existing-thing-after-verb: To say that something is there, announce it with the verb, then name the thing.
  placeholder-subject: $1 fills the subject's place beside the verb, but names nothing itself.
  # Order: verb
  verb-after-subject: "The verb follows the subject: say who or what, then what they do or are."
  verb-second: In a main clause the verb takes second place, whichever phrase comes first.
  verb-last: The verb closes its clause. Who, what, where and when all come before it.
  verb-last-after: After $1, the verb waits until the end of its clause.
  verb-last-in-subclause: In a clause that depends on another, the verb goes to the end.
  verb-first: "The verb normally opens its clause: first what happens, then who is involved."
  verb-first-no-subject: No subject is spoken here, so the clause can start straight with the verb.
  verb-first-after-clause: The opening clause fills the first place, so the main verb comes right after it.
  verb-first-in-question: Starting with the verb signals a question that can be answered with yes or no.
  verb-first-in-command: An instruction starts with the verb, so the listener hears at once what to do.
  verb-after-question-word: The question phrase comes first, and the verb follows it directly.
  verb-after-opener: The opening phrase sets the starting point, and the verb follows to say what happens.
  verb-after-linker: The linking word opens the clause, and the verb follows as it would in a plain statement.
  verb-before-object: The verb comes first, then the words that complete its meaning.
  verb-after-object: The words that complete the verb's meaning come first, and the verb follows them.
  verb-before-clause: The verb comes first and leads into the clause that completes the thought.
  verb-before-new-subject: When a sentence presents someone or something new, the verb comes first and leads up to it.
  verb-before-subject-after: When the clause opens with $1, the verb moves ahead of the subject.
  verb-first-in-condition: Putting the verb first marks this clause as a condition, with no linking word needed.
  verb-after-experiencer: First comes the person who feels, needs or has something, then the verb.
  second-verb-last: Only the first part of the verb stands early. The rest goes to the end of the clause.
  second-verb-follows: The first verb leads, and the part that completes its meaning comes after it.
  helper-before-verb: The helping verb comes before the verb that names the action.
  helper-after-verb: The action is named first. The helping verb follows and adds time, ability, need or attitude.
  main-verb-before-helper: The verb that names the action comes before the helping verb.
  verbs-together: The parts of the verb stand side by side and work as one unit.
  verbs-in-time-order: "Verbs in a row follow the order of events: what happens first is said first."
  result-after-verb: The action comes first, and the word for its result or direction follows.
  # Order: object and receiver
  object-after-verb: "The object follows the verb: first the action, then who or what it affects."
  object-before-verb: "The object comes before the verb: first who or what is affected, then the action."
  object-between-verbs: The two parts of the verb form a frame, and the object goes inside it.
  object-after-subject: The one who acts is normally named before the person or thing affected.
  object-after-receiver: First say who receives, then what they receive.
  object-before-receiver: First name the thing that is given, then who or what it goes to.
  object-before-verb-with: $1 brings the object ahead of the verb, which then says what is done with it.
  receiver-before-object: The person who receives is named before the thing given, shown or told.
  receiver-after-object: First name the thing, then the person whom it goes to.
  receiver-after-verb: The person whom the action is directed to follows the verb.
  receiver-before-verb: The person whom the action is directed to is named ahead of the verb.
  pronoun-before-verb: A short, unstressed pronoun goes in front of the verb, even where a noun would follow it.
  pronoun-attached-after-verb: With this verb form, a short pronoun follows the verb and leans on it.
  pronoun-early: A short pronoun names something already known, so it comes early, ahead of newer details.
  clitic-second: Short, unstressed words cannot open a clause. They go right after its first word or phrase.
  clitic-cluster: Short, unstressed words lean on the word before them and line up in a fixed order.
  # Order: complement, topic, focus and the one who feels or has
  complement-after-verb: What someone or something is, or becomes, follows the verb.
  complement-before-verb: What someone or something is, or becomes, is said before the verb.
  complement-after-subject: The description follows the person or thing that it is about.
  complement-first: The description opens the clause, as the main thing that the speaker has to say.
  complement-after-object: First name the object, then what it is, becomes or is called.
  topic-first: The sentence first names what it is about, then says something about it.
  topic-before-comment: The topic comes ahead of what is said about it, even when other words set the scene first.
  subject-after-topic: The topic sets the frame, and the subject then names who or what matters within it.
  focus-before-verb: The place right before the verb holds the new or most important information.
  verb-after-focus: The verb comes right after the words that carry the main stress.
  focus-last: What is already known comes early, and the new or important part is saved for the end.
  emphasis-first: Moving a phrase to the front gives it weight or contrasts it with something else.
  experiencer-first: The person who feels, needs or has something comes first, though they are not the grammatical subject.
  experiencer-before-verb: The person concerned is named before the word for what they feel, need or have.
  experiencer-after-verb: First comes the feeling, need or state, then the person whom it concerns.
  thing-after-experiencer: The person is named first, and what they have, like or need follows.
  doer-after-verb: The one who does the action follows the verb, even when the sentence is about something else.
  doer-before-verb: The one who does the action comes before the verb, even without being its grammatical subject.
  # Order: time, place and manner
  time-first: A time phrase can open the clause, setting the scene for all that follows.
  time-before-verb: Set the time first, then say what happens or how things are.
  time-after-verb: The time follows the verb, unless it is moved forward to set the scene.
  time-after-subject: The time comes early, right after the person or thing that the sentence is about.
  time-before-place: When both are given, the time normally comes before the place.
  frequency-before-verb: Short words for how often, or whether yet, go before the main verb.
  frequency-after-verb: Short words for how often, or whether yet, follow the verb that shows the tense.
  duration-after-verb: How long or how many times something happens is said after the verb.
  place-first: A place can open the clause, setting the scene for what is or happens there.
  place-after-verb: The verb comes first, and the place follows to say where, where to or where from.
  place-before-verb: Where, where to or where from is said before the verb.
  place-before-time: "The place normally comes ahead of the time: first where, then when."
  place-after-subject: First name the person or thing, then say where.
  destination-after-verb: The place where someone or something ends up follows the verb, as the outcome of the action.
  manner-after-verb: First name the action, then add how, why, how much or with whom.
  manner-before-verb: How, why, how much or with whom is said before the verb.
  manner-after-object: The verb and its object stay together, and the circumstances come after them.
  manner-after-subject: With the verb left out, the words that say how follow the subject directly.
  manner-first: A cause or circumstance can open the clause, as the background for what follows.
  detail-before-description: Words that measure or narrow a description come before it.
  detail-after-description: Give the description first, then the words that measure or narrow it.
  detail-between-verbs: Details of the action go inside the frame made by the two parts of the verb.
  coverb-before-verb: The phrase with $1 prepares the ground, so it comes before the main action or description.
  standard-before-adjective: First name what you compare with, then the quality being compared.
  standard-after-adjective: First name the quality, then what you compare with.
  comparison-first: When two things change together, each half opens with the words that say more or less.
  long-phrase-last: A long phrase or an afterthought can wait until the end, keeping the core of the sentence together.
  # Order: questions and negation
  question-word-first: The question word opens its clause, so the listener knows at once what is being asked.
  question-word-in-place: The question word does not move to the front. It stands where the answer would stand.
  question-word-before-verb: The question word stands right before the verb, where the main stress falls.
  question-particle-first: $1 opens the clause and turns it into a question.
  question-particle-last: $1 at the end marks a question. The other words keep their usual order.
  question-particle-after-focus: $1 makes a question and comes right after the word being asked about.
  negation-before-verb: The negative word comes before the verb that it denies.
  negation-after-verb: The negative word comes after the verb that shows the tense.
  negation-before-verb-in-subclause: In a clause that depends on another, the negative word goes ahead of the verb.
  negation-before-denied: The negative word stands right before the part that it denies.
  negation-after-denied: First name the thing or quality, then deny it with the negative word.
  negation-first: The negative word opens the clause and denies what follows.
  negation-last: The negative word comes at the end and denies what was said before it.
  verb-after-negation: The negative word leads, and the verb that it denies follows.
  # Order: particles and small words
  adverb-before-verb: A short word that limits or colors the statement goes before the action or description.
  adverb-after-verb: A short word that limits or colors the statement follows the verb that shows the tense.
  comment-first: A word that gives the speaker's view of the whole statement can stand in front of it.
  particle-first: $1 opens the clause and signals what kind of message is coming.
  particle-second: $1 cannot open a clause. It follows the first word or phrase.
  particle-last: $1 comes at the end and colors everything said before it.
  particle-before-focus: $1 stands right before the words that it singles out. Moving it changes the meaning.
  particle-after-focus: $1 stands right after the words that it singles out. Moving it changes the meaning.
  marker-before-verb: $1 goes before the verb to show when the action happens or how far along it is.
  marker-after-verb: $1 follows the verb to show whether the action is done, ongoing or still to come.
  response-first: A greeting, reaction or short answer comes first, outside the sentence that follows.
  address-first: Naming the listener first catches their attention. The name stands outside the sentence itself.
  address-last: The listener's name can be added at the end, once the message is complete.
  courtesy-before-verb: The polite word comes ahead of the verb and softens the request from the start.
  courtesy-last: A polite word at the end makes the whole sentence courteous.
  tag-last: A short question added at the end invites the listener to agree.
  aside-after-phrase: An aside follows the words that it comments on. The sentence would be complete without it.
  fragment-alone: A short reply or exclamation needs no full sentence. The situation supplies the rest.
  # Order: linking words and clauses
  linker-first: The linking word opens its clause and shows how it connects to the rest.
  linker-last: The linking word closes its clause and ties all of it to the rest of the sentence.
  linker-between-clauses: This word joins two equal statements and stands between them. Each keeps its own order.
  linker-opens-sentence: A linking word at the start ties this statement to what was said before.
  linker-after-subject: This linking word stands inside its clause, after the person or thing being talked about.
  linker-after-verb: This linking word follows the verb instead of opening the clause.
  linker-before-verb: This linking word goes ahead of the action or description that it brings in.
  linker-takes-first-place: $1 fills the first place in its clause, so the verb comes right after it.
  correlative-opens-main: $1 picks up the clause before it and brings in what follows from it.
  relative-word-first: The word that points back to the noun opens the describing clause, whatever its job there.
  opener-first: $1 opens its clause, whatever its job there, and brings along any words that belong to it.
  relative-after-noun: Name the person or thing first. The clause that describes it follows.
  relative-before-noun: The whole describing clause comes first, and the noun that it describes follows.
  clause-before-main: The clause that gives the background comes first and leads up to the main point.
  clause-after-main: The main point comes first, and this clause follows to explain or complete it.
  content-before-verb: What is said, thought or wanted comes first, and the verb that reports it follows.
  content-after-verb: What is said, thought or wanted follows the verb that introduces it.
  quotative-after-quote: $1 closes the words or thoughts being reported, like a spoken quotation mark.
  converb-before-main: This verb closes its clause in a linking form, which signals that the main action is still to come.
  infinitive-last: The infinitive closes its group, after all the words that belong to it.
  infinitive-first: This verb form needs no subject of its own. It opens its group, and the details follow.
  reporting-verb-after-quote: After quoted words, the verb of saying comes before the speaker.
  subject-after-particle: $1 cannot be followed straight by a verb. The subject comes first, as a noun or an attached pronoun.
  verb-after-clitics: Short, unstressed words take their fixed place first, and the verb comes after them.
  # Words: order inside a phrase
  adjective-before-noun: A describing word goes before its noun.
  adjective-after-noun: The noun comes first, and the word that describes it follows.
  word-before-noun: $1 goes before the noun that it belongs to.
  word-after-noun: $1 follows the noun that it belongs to.
  word-before-word: When they are used together, $1 comes before $2.
  owner-before-thing: The owner is named first, then what belongs to them.
  owner-after-thing: The thing is named first, then whose it is.
  # Words: articles, number and agreement
  definite-known: $1 shows that the listener can tell which person or thing is meant.
  indefinite-new: $1 brings in someone or something that the listener does not know yet.
  definite-ending: An ending, rather than a separate word, shows that a particular, known one is meant.
  definite-for-general: A noun that means a whole kind of thing, or an idea in general, takes the definite form.
  definite-repeated: When the noun is definite, the word that describes it is marked as definite too.
  no-article: A noun takes no article when it names a role, substance or kind rather than a particular thing.
  partitive-amount: $1 marks an unspecified amount of something, rather than the whole of it.
  article-agrees: The article changes its form to match its noun.
  adjective-agrees: A describing word changes its form to match the person or thing that it describes.
  adjective-ending-after: The ending of a describing word depends on what stands before it, here $1.
  adjective-is-verb: A describing word can work as a verb by itself, so it needs no verb for being.
  word-agrees-with: $1 takes its form from $2, and changes whenever that word does.
  noun-gender: The gender of $1 is $2, and the words that go with it must match.
  noun-class-agrees: The noun $1 belongs to a class, and words that refer to it take that class's marker.
  things-plural-as-singular: With a plural that names things rather than people, the matching words stay singular.
  plural-form: More than one is meant, so the word takes its plural form.
  plural-with: $1 shows that more than one is meant.
  word-never-changes: Used this way, $1 keeps one form and does not change to match other words.
  doubling: Saying a word twice can show variety or repetition, or make its meaning stronger or lighter.
  singular-after-number: A number or word of amount already says how many, so the noun stays singular.
  number-takes-form: With $1, the thing counted or measured takes the form called $2.
  dual-for-two: Exactly two people or things have a form of their own, different from the plural.
  classifier-needed: To count or point out something, add a counting word such as $1.
  classifier-for-noun: "Each kind of thing has its own counting word: $1 goes with $2."
  # Words: cases and particles
  preposition-takes-case: After $1, the noun and the words that go with it take the form called $2.
  postposition-takes-case: $1 follows its noun, and that noun takes the form called $2.
  verb-takes-case: The person or thing that completes $1 takes the form called $2. Learn the two together.
  subject-case: The subject takes the form called $1, which shows its job wherever it stands.
  object-case: The person or thing affected by the action takes the form called $1.
  receiver-case: The person who is given, shown or told something takes the form called $1.
  owner-case: The one that something belongs to takes the form called $1.
  experiencer-case: The person who feels, needs or has something takes the form called $1.
  complement-case: With this verb, what someone is or becomes takes the form called $1.
  location-case: To say where something is or happens, use the form called $1.
  destination-case: To say where a movement leads, use the form called $1.
  source-case: To say where something starts or comes from, use the form called $1.
  means-case: The tool, transport or company that you do something with takes the form called $1.
  time-case: This kind of time expression takes the form called $1.
  negation-case: In a negative sentence, what is missing or denied takes the form called $1.
  address-form: A name or title takes a special form when you call or address that person.
  specific-object-marked: An object is marked when a particular one is meant, and left unmarked when any would do.
  animate-object: An object that is a person or animal is marked differently from one that is a thing.
  whole-or-partial-object: The object's form shows whether the action covers all of it, or is partial or unfinished.
  ergative-doer: With this kind of verb in a completed action, the one who acts takes a special marking.
  topic-marker: $1 marks what the sentence is about. The rest says something about it.
  subject-marker: "$1 marks the subject: the one that acts, exists or is described."
  object-marker: "$1 marks the object: the person or thing that the action affects."
  receiver-marker: $1 marks the person whom something goes to or is done for.
  place-marker: $1 marks where someone or something is.
  action-place-marker: $1 marks where an action takes place, rather than where something simply is.
  destination-marker: $1 marks where a movement leads.
  source-marker: $1 marks where something starts or comes from.
  time-marker: $1 marks the time at which something happens.
  means-marker: $1 marks the tool, transport or method used.
  position-noun: $1 names a position, and joins a noun to say exactly where something is.
  modifier-linker: $1 ties a description to the word that it describes.
  # Words: possession and pronouns
  possession-with: $1 links an owner with what belongs to them.
  possessive-ending: An ending on the thing owned shows whose it is.
  possessive-agrees: The word for whose it is matches the thing owned.
  own-possessive: When the owner is the subject of the same clause, use $1.
  ezafe-link: A linking vowel on the noun ties it to the description or owner that follows.
  construct-state: Two nouns form a chain, the thing before its owner. Only the last can take the article.
  pronoun-in-word: The pronoun is built into another word here, instead of standing on its own.
  pronoun-repeats-noun: $1 points to someone or something also named elsewhere in the sentence. This construction uses both.
  reflexive-verb: In this meaning the verb comes with $1, which points back to the subject.
  inclusive-we: "Both mean the speaker's group: $1 includes the listener, and $2 leaves the listener out."
  # Words: verbs
  verb-agrees: The verb changes its form to match its subject.
  verb-agrees-gender: This verb form also shows the gender of its subject.
  verb-agrees-with-object: In this construction the verb matches the thing affected, not the one who acts.
  verb-form-after: After $1, the verb takes the form called $2.
  verb-form-before: Before $1, the verb takes the form called $2.
  plain-verb-with: The verb that goes with $1 stays in its plain form, with nothing added.
  one-verb-changes: Only one verb of the group shows person and tense. The other keeps a fixed form.
  verb-linker: $1 connects a verb to the word that it depends on.
  auxiliary-forms-tense: The helping verb $1 joins the main verb to make the form called $2.
  auxiliary-choice: "Each verb has its own helping verb for the past: $1 takes $2."
  helper-carries-tense: Questions and negatives need the helping verb $1, which shows the tense in place of the main verb.
  negative-verb: "$1 is a negative verb: it does the work of a verb and denies at once."
  negative-in-verb: The negative is built into the verb, so no separate word is needed.
  negative-concord: $1 does not deny on its own. The verb must be negative too.
  single-negative: $1 already makes the clause negative, so no second negative is added.
  split-verb: $1 is one verb in two parts, which can stand apart in a sentence.
  light-verb: $1 joins another word to make one verb. The other word carries the meaning.
  compound-verb-nuance: After another verb, $1 loses its own meaning and shows completion, direction or who benefits.
  perfective-for-whole: This verb form presents the action as a single, completed whole.
  imperfective-for-ongoing: This verb form presents the action as going on or repeated, without looking at its end.
  perfect-for-result: This form looks back at something that has happened and still matters now.
  present-for-habit: This verb form tells what happens regularly or is true in general.
  present-for-future: The present form serves for the future when the rest of the sentence makes the time clear.
  present-for-continuing: Something that began earlier and is still going on takes the present form.
  perfect-for-continuing: Something that began earlier and is still going on takes the perfect form, not the present.
  tense-matches-time: The verb's tense must fit the time that the rest of the sentence sets.
  new-situation: "$1 shows that the situation has changed: things are now different from before."
  lasting-state: $1 shows a state that continues after the action that brought it about.
  subjunctive-for-unreal: The verb takes a special form for what is wanted, doubted or imagined rather than stated as fact.
  hearsay-form: This verb form shows that the speaker heard or worked it out, rather than saw it.
  linking-verb-form: The form $1 links this action to the next verb, which shows the tense for both.
  motion-verb-kind: Verbs of going differ by how you travel, or by one trip versus many. This journey needs $1.
  actor-voice: This verb form makes the one who acts the center of the sentence.
  object-voice: This verb form makes the person or thing affected the center of the sentence.
  transitive-pair: $1 is for something that happens by itself, and $2 for someone making it happen.
  be-for-identity: $1 links someone or something to who or what they are.
  be-for-state: $1 says how or where someone or something is, rather than what they are.
  animate-or-thing: Use $1 for living beings and $2 for things.
  # Words: sound, politeness and what is left unsaid
  vowel-harmony: The vowel of an ending or particle changes to match the vowels before it.
  form-by-next-sound: The form $1 is chosen to suit the first sound of the next word.
  form-by-previous-sound: The form $1 is chosen to suit the last sound before it.
  stem-changes: $1 changes inside, not just at its end, so learn its forms one by one.
  contraction: When $1 meets $2, they merge into one word.
  polite-you: $1 addresses someone with respect, as you would a stranger or an elder.
  polite-ending: $1 shows politeness toward the listener without changing the meaning.
  honorific-form: $1 shows respect for the person spoken about. Do not use it of yourself.
  humble-form: $1 speaks modestly of your own side, and so honors the other person.
  kin-term-as-pronoun: People are called by a word that fits their age and relationship, here $1.
  subject-in-verb: The verb's form already shows who is meant, so a subject pronoun is added only for emphasis.
  left-unsaid: Whoever or whatever is clear from the situation is left unsaid.
  no-verb-be: No verb for being is needed here. Putting the two parts side by side makes the statement.
  time-from-context: The verb does not change for time. Time words or the situation show when it happens.
  impersonal-no-subject: This sentence describes a situation with no one acting, so it has no subject.
  no-linker-needed: The clauses simply stand side by side. Their order and sense show how they connect.
  verb-singular-before-subject: A verb that comes before its subject stays singular, however many are meant. It matches only the gender.
  number-opposite-gender: The numbers three to ten take the feminine ending with a masculine noun, and drop it with a feminine one.
  subjunctive-for-future: After $1, an event that is still to come takes the subjunctive, not the plain present or future.
  form-of-word: "$1 has a form of its own for this use: $2."
  person-ending-on: Here the ending that shows who is meant goes on $1.
  subject-as-owner: In this kind of clause the subject is marked like an owner, and the verb takes the matching possessive ending.
  neutral-degree-word: A describing word alone suggests a comparison. $1 makes it a plain statement, and need not mean very.
  sums-up-before-verb: $1 gathers up all the people, things or cases named before it, and stands ahead of the verb.
  result-reachable: Between an action and its result, $1 says whether that result can be reached.
  verb-partner-position: A prefix or word that forms a unit with the verb normally stands just before it. A negative, a stressed word or a command sends it behind.
  verb-marks-definite-object: "The verb has two sets of endings: one for a definite object, and one for any other object or none."
  # Words: general notes for mistakes
  word-needed: This construction is incomplete without $1.
  word-not-needed: The other words already do the job, so $1 is one word too many.
  fixed-pair: "$1 and $2 work as a pair: using one calls for the other."
  fixed-expression: $1 is a set expression. Learn it whole, without changing its words or their order.
  verb-takes-preposition: $1 is joined to what completes it by $2. Learn the two together.
  verb-takes-direct-object: $1 takes its object directly, with no linking word between them.
  word-for-this-sense: This meaning calls for $1. The similar $2 is used in other situations.
  form-needed: This construction calls for the form called $1.
  form-matches-speaker: This word depends on who is speaking, such as a man or a woman.
  form-matches-listener: "The form must fit who is being addressed: their gender, their number and how well you know them."
  # Constructions: A1
  negation-with: $1 makes this kind of sentence negative.
  negation-around-verb: "The negative has two parts: $1 goes before the verb, and $2 after it."
  question-with: Adding $1 turns a statement into a question answered with yes or no.
  question-by-intonation: A question can keep the order of a statement. Only the voice or the question mark shows it.
  question-by-alternatives: Ask by offering the positive and the negative together, as in $1.
  have-with: "$1 says that someone has something: the owner is the subject, and the thing is the object."
  have-as-existence: To express having, say that the thing exists with or for its owner, using $1.
  existence-with: $1 says that something exists or is in a place.
  absence-with: $1 says that something is not there, or that someone does not have it.
  like-with: With $1, the person who likes is the subject, and what they like is the object.
  liked-thing-is-subject: With $1, the subject is the thing liked or wanted, not the person who feels that way.
  want-with: $1 says what someone wants to have or to do.
  command-form: To tell someone what to do, use the verb's command form. The listener need not be named.
  negative-command-with: To tell someone not to do something, use $1.
  suggestion-with: $1 suggests doing something together.
  ability-with: $1 says that someone is able to do something.
  skill-or-possibility: $1 is for a skill that you have learned, and $2 for what circumstances allow.
  # Constructions: A2
  past-with: $1 shows that the action has already happened.
  past-negation-with: To say that something did not happen, use $1.
  future-with: $1 shows that the action is still to come.
  plan-with: $1 presents an action as something that someone intends to do.
  progressive-with: $1 shows that the action is in progress at the time spoken of.
  simple-form-for-progress: The ordinary verb form also covers an action in progress. A time word can make that clear.
  adverb-with: $1 turns a description into a way of doing something.
  comparative-with: $1 shows that one has more of a quality than another.
  than-with: $1 marks what something is being compared with.
  superlative-with: $1 picks out the one that has the most of a quality.
  equality-with: $1 says that two people or things have a quality to the same degree.
  necessity-with: $1 says that something has to be done.
  advice-with: $1 presents an action as a good idea rather than a duty.
  reason-with: $1 marks the reason. The other part says what it explains.
  contrast-with: $1 links two thoughts when the second goes against what the first suggests.
  consequence-with: $1 leads from a fact to what follows from it.
  request-with: $1 turns an order into a polite request.
  experience-with: $1 speaks of whether something has happened at any time in someone's life.
  already-with: $1 says that something has happened by now, perhaps sooner than expected.
  still-with: $1 says that a situation continues unchanged.
  not-yet-with: $1 is used when something has not happened so far but is still expected.
  that-clause-with: $1 turns a whole statement into the thing that someone says, thinks or knows.
  when-with: $1 makes one event the time at which another happens.
  # Constructions: B1
  relative-with: $1 ties a describing clause to a noun and helps say which one is meant.
  relative-word-form: The linking pronoun matches the noun described, but takes its case from its job in its own clause.
  relative-by-verb-form: The verb form $1 lets a whole clause describe a noun, with no linking pronoun.
  relative-correlative: $1 opens a describing clause, and $2 points back to it in the main clause.
  condition-with: $1 marks a condition that may really be met. The other clause gives the result.
  unless-with: $1 marks the one case in which the main statement would not hold.
  as-long-as-with: $1 says that one thing holds for as long as another does.
  background-and-event: $1 shows what was going on, and $2 the event that happened during it.
  before-with: "$1 marks the later action: the main event happens before it."
  after-with: $1 marks the action that is finished first. The main event follows it in time.
  purpose-with: "$1 marks what the action is for: the goal that someone hopes to reach."
  purpose-for-other-with: "$1 marks a goal with its own subject: one person acts so that something else can happen."
  reported-tense-shifts: When you report what was said earlier, the verb moves a step back into the past.
  reported-tense-stays: Reported words keep the tense that the speaker originally used.
  indirect-question-with: $1 marks a question that is placed inside another sentence.
  indirect-question-order: A question inside another sentence is ordered like any dependent clause, not like a direct question.
  ask-someone-with: $1 marks the action that someone else is asked or told to do.
  duration-with: $1 marks how long something lasts.
  since-with: $1 counts the time from when something began up to now.
  past-habit-with: $1 tells what happened regularly in the past, and may no longer happen.
  start-stop-with: $1 joins an action to say that it begins, goes on or stops.
  become-with: $1 shows a change into a new state.
  passive-with: With $1, the sentence is about what is done to someone or something. The doer can go unnamed.
  agent-with: $1 marks who does the action when the sentence is about the one affected.
  people-in-general-with: $1 speaks of what people in general do, without naming anyone.
  possibility-with: $1 presents something as possible, not certain.
  deduction-with: $1 marks a conclusion that the speaker draws from the evidence.
  seeming-with: $1 gives an impression without claiming that it is a fact.
  too-much-with: $1 says that something goes beyond the right amount.
  enough-with: $1 says that something reaches the amount needed.
  although-with: $1 admits a fact, while the main statement holds in spite of it.
  # Constructions: B2
  unreal-condition-with: $1 marks a condition that is only imagined, not how things really are.
  unreal-result-with: $1 shows what would follow if things were different.
  past-form-for-unreal: A past form here shows distance from reality, rather than past time.
  wish-with: $1 expresses a wish for things to be other than they are.
  unreal-past-with: $1 imagines a past that did not happen and can no longer be changed.
  should-have-with: $1 looks back at what would have been right, and implies that things went otherwise.
  have-done-with: $1 shows that the subject arranges for the work, and someone else does it.
  causative-with: $1 shows that one person or thing makes another act.
  permission-with: $1 shows that someone is allowed to do something.
  degree-result-with: $1 links a high degree of something to the result that it brings.
  the-more-with: $1 marks one change, and $2 marks another that keeps pace with it.
  in-step-with: $1 shows that one thing changes in step with another.
  earlier-past-with: $1 shows that this had already happened before another moment in the past.
  as-soon-as-with: $1 shows that one event follows another with no delay.
  until-with: $1 marks the point up to which something goes on.
  empty-negative: With $1, the verb takes a negative that belongs to the construction and denies nothing.
  not-only-with: $1 says that the first point is not all, and $2 adds a further one.
  either-or-with: $1 sets out alternatives, of which one is to hold.
  neither-nor-with: With $1, each of the possibilities named is ruled out in turn.
  whose-with: $1 describes a person or thing through something that belongs to them.
  where-clause-with: $1 describes a place through what happens there.
  extra-information: This part adds a fact in passing. It is not needed to tell who or what is meant.
  instead-with: $1 marks what is dropped in favor of something else.
  without-doing-with: $1 marks an action that does not happen while the main one does.
  preference-with: $1 weighs two options and shows which one is preferred.
  hearsay-with: $1 passes on what is said or believed, without vouching for it.
  demand-takes-form: What is recommended or demanded is not yet a fact, so its verb takes the form called $1.
  whereas-with: $1 sets two facts side by side to show how they differ.
  despite-with: $1 marks an obstacle that does not change the outcome.
  even-if-with: $1 imagines a case and says that the outcome would stay the same.
  # Constructions: C1
  single-out-with: "$1 singles out one part of the sentence: this one, and no other."
  lead-up-with: The part with $1 raises an expectation, and the rest of the sentence supplies the key point.
  no-matter-with: "$1 leaves the degree or choice open: the outcome is the same in every case."
  whether-or-not-with: $1 covers both possibilities and says that neither changes the outcome.
  mixed-condition: The condition imagines a different past, and the result tells how things would be now.
  past-deduction-with: $1 reasons from what is known now to what probably happened earlier.
  accompanying-with: $1 marks an action or state that goes on alongside the main one.
  shared-subject: This short clause has no subject of its own. It shares the subject of the main verb.
  action-as-noun-with: $1 treats an action as a noun, so it can be a subject or an object.
  formal-link-with: $1 is a formal way to name the grounds for a statement or the matter that it concerns.
  tendency-with: $1 says that something often happens, without claiming that it always does.
  partial-denial-with: $1 denies only part of a claim, or one reading of it. The rest may still be true.
  provided-with: "$1 sets a requirement: the agreement holds only if it is met."
  in-case-with: $1 marks something that might happen and is worth preparing for.
  otherwise-with: $1 brings in what will happen if the thing just said is not done.
  only-after-with: $1 stresses that something happens at that point and no earlier.
  as-if-with: $1 compares the situation with one that is only imagined.
  just-as-with: "$1 draws a parallel: what holds in one case holds in the other too."
  let-alone-with: "$1 links two cases: if even one is in doubt, the other is out of the question."
  far-from-with: $1 rejects a description and suggests that the opposite is nearer the truth.
  not-so-much-with: $1 weighs two descriptions and sets one aside for the more accurate one.
  # Constructions: C2
  double-negative: Two negatives cancel out here, making a positive that is cautious or pointed.
  understatement-with: $1 words it dryly and leaves the listener to understand something much stronger.
  rhetorical-question: This question expects no answer. It makes a point by implying that the answer is obvious.
  parallel-halves: Both halves are built the same way, so the words that differ stand out.
  formal-duty-with: In formal texts, $1 lays down what someone is bound to do.
  formal-right-with: In formal texts, $1 states what someone is entitled to do.
  remote-condition-with: $1 formally sets out a case that is unlikely but possible.
  extent-with: $1 speaks of how far something is true, rather than whether it is.
  deny-inference-with: $1 leaves a fact standing but rejects the conclusion that someone might draw from it.
  soften-with: $1 makes a statement less direct, leaving room for the other person's view.
  tactful-refusal-with: $1 presents a refusal as a matter of regret or circumstance, rather than unwillingness.
  literary-form: $1 belongs to formal or literary language. Everyday speech uses a simpler form.
  foreshadow-with: $1 looks ahead from a moment in the past to what was still to come.
  nested-clauses: One clause sits inside another. Each keeps its own order and acts as a single piece of the larger one.
  were-it-not-with: $1 imagines one thing taken away, to show that it made all the difference.
  on-the-verge-with: $1 places us at the moment just before something happens.
  nearly-with: $1 says that something came close to happening but did not.
  repeat-left-out: Words that would only be repeated are left out. The listener supplies them from the other half.
  stand-in-word: $1 stands in for words already said, so they need not be repeated.
  former-latter-with: $1 points back to the first of two things mentioned, and $2 to the second.
  respectively-with: "$1 pairs two lists in order: first with first, second with second."
  concede-return-with: $1 grants a point, and $2 turns back to what the speaker really wants to say.
  all-the-more-with: $1 says that a particular reason makes something even stronger than it would otherwise be.
