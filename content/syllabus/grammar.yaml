# Grammar labels, with what each marks.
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

# The keys that make a question open, and a clause negated.
marks:
  asking: who what which whose where where-to where-from when why how how-many how-much how-long
  negating: not none never nobody nothing neither nor NEGATIVE

notes:
  # Order: subject
  subject-first: { claim: first }
  subject-before-verb: { claim: before V }
  subject-after-verb-second: { claim: after V, when: main }
  subject-after-verb: { claim: after V }
  subject-after-verb-in-question: { claim: after V, when: question }
  subject-before-complement: { claim: before C }
  subject-after-complement: { claim: after C }
  new-subject-last: { claim: last, manual: true }
  existing-thing-after-verb: { claim: after V, manual: true }
  placeholder-subject: { args: word, claim: next-to V, manual: true }
  # Order: verb
  verb-after-subject: { claim: after S }
  verb-second: { claim: second, when: main }
  verb-last: { claim: last }
  verb-last-after: { args: word, claim: last, when: sub }
  verb-last-in-subclause: { claim: last, when: sub }
  verb-first: { claim: first }
  verb-first-no-subject: { claim: first, when: subjectless }
  verb-first-after-clause: { claim: just-after clause, when: main }
  verb-first-in-question: { claim: first, when: yes-no }
  verb-first-in-command: { claim: first, when: command }
  verb-after-question-word: { claim: second, when: open-question }
  verb-after-opener: { claim: second }
  verb-after-linker: { claim: after L }
  verb-before-object: { claim: before O/C/R }
  verb-after-object: { claim: after O/C/R }
  verb-before-clause: { claim: before clause }
  verb-before-new-subject: { claim: before S, manual: true }
  verb-before-subject-after: { args: word, claim: before S, manual: true }
  verb-first-in-condition: { claim: first, when: sub, manual: true }
  verb-after-experiencer: { claim: after E }
  second-verb-last: { claim: "last, after V" }
  second-verb-follows: { claim: after V }
  helper-before-verb: { claim: before Vb, manual: true }
  helper-after-verb: { claim: after V, manual: true }
  main-verb-before-helper: { claim: before Vb, manual: true }
  verbs-together: { claim: next-to V/Vb }
  verbs-in-time-order: { claim: after V, manual: true }
  result-after-verb: { claim: after V, manual: true }
  # Order: object and receiver
  object-after-verb: { claim: after V }
  object-before-verb: { claim: before V }
  object-between-verbs: { claim: "after V, before Vb" }
  object-after-subject: { claim: after S }
  object-after-receiver: { claim: after R }
  object-before-receiver: { claim: before R }
  object-before-verb-with: { args: word, claim: before V, manual: true }
  receiver-before-object: { claim: before O }
  receiver-after-object: { claim: after O }
  receiver-after-verb: { claim: after V }
  receiver-before-verb: { claim: before V }
  pronoun-before-verb: { claim: before V, manual: true }
  pronoun-attached-after-verb: { claim: after V, manual: true }
  pronoun-early: { claim: before S/O/R/T/P/M/C/X, manual: true }
  clitic-second: { claim: second, manual: true }
  clitic-cluster: { claim: just-after S/V/Vb/Vc/Ob/Xb/O/R/E/X/L, manual: true }
  # Order: complement, topic, focus and the one who feels or has
  complement-after-verb: { claim: after V }
  complement-before-verb: { claim: before V }
  complement-after-subject: { claim: after S/A }
  complement-first: { claim: first }
  complement-after-object: { claim: after O }
  topic-first: { claim: first, manual: true }
  topic-before-comment: { claim: before V/C, manual: true }
  subject-after-topic: { claim: after A }
  focus-before-verb: { claim: just-before V, manual: true }
  verb-after-focus: { claim: just-after S/O/C/T/P/Tb/Pb/Mb/R/M/E/X, manual: true }
  focus-last: { claim: last, manual: true }
  emphasis-first: { claim: first, manual: true }
  experiencer-first: { claim: first }
  experiencer-before-verb: { claim: before V/C }
  experiencer-after-verb: { claim: after V/C }
  thing-after-experiencer: { claim: after E }
  doer-after-verb: { claim: after V, manual: true }
  doer-before-verb: { claim: before V, manual: true }
  # Order: time, place and manner
  time-first: { claim: first }
  time-before-verb: { claim: before V/C }
  time-after-verb: { claim: after V }
  time-after-subject: { claim: just-after S/A }
  time-before-place: { claim: before P }
  frequency-before-verb: { claim: before V/Vb, manual: true }
  frequency-after-verb: { claim: after V, manual: true }
  duration-after-verb: { claim: after V, manual: true }
  place-first: { claim: first }
  place-after-verb: { claim: after V }
  place-before-verb: { claim: before V }
  place-before-time: { claim: before T }
  place-after-subject: { claim: after S/A }
  destination-after-verb: { claim: after V, manual: true }
  manner-after-verb: { claim: after V }
  manner-before-verb: { claim: before V }
  manner-after-object: { claim: after O }
  manner-after-subject: { claim: after S, manual: true }
  manner-first: { claim: first }
  detail-before-description: { claim: before C }
  detail-after-description: { claim: after C }
  detail-between-verbs: { claim: "after V, before Vb" }
  coverb-before-verb: { args: word, claim: before V/C, manual: true }
  standard-before-adjective: { claim: before C/V/M/Mb, manual: true }
  standard-after-adjective: { claim: after C/V/M, manual: true }
  comparison-first: { claim: first, manual: true }
  long-phrase-last: { claim: last, manual: true }
  # Order: questions and negation
  question-word-first: { claim: first, when: open-question }
  question-word-in-place: { claim: after S/A/V/E/T/P, when: open-question }
  question-word-before-verb: { claim: just-before V, when: open-question }
  question-particle-first: { args: word, claim: first, manual: true }
  question-particle-last: { args: word, claim: last, manual: true }
  question-particle-after-focus: { args: word, claim: just-after V/Vb/S/O/C/T/P/M/R/E/X, manual: true }
  negation-before-verb: { claim: before V, when: negated }
  negation-after-verb: { claim: after V, when: negated }
  negation-before-verb-in-subclause: { claim: before V, when: sub negated }
  negation-before-denied: { claim: just-before C/O/P/T/M/S/R/E/Vb, when: negated }
  negation-after-denied: { claim: just-after C/O/P/T/M/S/R/V/Vb, when: negated }
  negation-first: { claim: first, when: negated }
  negation-last: { claim: last, when: negated }
  verb-after-negation: { claim: after X, when: negated }
  # Order: particles and small words
  adverb-before-verb: { claim: before V/Vb/C }
  adverb-after-verb: { claim: after V }
  comment-first: { claim: first, manual: true }
  particle-first: { args: word, claim: first, manual: true }
  particle-second: { args: word, claim: second, manual: true }
  particle-last: { args: word, claim: last, manual: true }
  particle-before-focus: { args: word, claim: just-before S/V/Vb/O/C/T/P/R/A/E/M, manual: true }
  particle-after-focus: { args: word, claim: just-after S/V/Vb/O/C/T/P/R/A/E/M, manual: true }
  marker-before-verb: { args: word, claim: before V/Vb/C, manual: true }
  marker-after-verb: { args: word, claim: after V/C, manual: true }
  response-first: { claim: first, manual: true }
  address-first: { claim: first, manual: true }
  address-last: { claim: last, manual: true }
  courtesy-before-verb: { claim: before V, manual: true }
  courtesy-last: { claim: last, manual: true }
  tag-last: { claim: last, manual: true }
  aside-after-phrase: { claim: just-after S/V/O/C/T/P/R/A/E/M/L, manual: true }
  fragment-alone: { claim: first, manual: true }
  # Order: linking words and clauses
  linker-first: { claim: first }
  linker-last: { claim: last, when: sub }
  linker-between-clauses: { claim: "first, clause-after", when: main }
  linker-opens-sentence: { claim: first, when: main }
  linker-after-subject: { claim: after S/A }
  linker-after-verb: { claim: after V }
  linker-before-verb: { claim: before V/Vb/C }
  linker-takes-first-place: { args: word, claim: "first, just-before V", manual: true }
  correlative-opens-main: { args: word, claim: after clause, manual: true }
  relative-word-first: { claim: first, when: relative }
  opener-first: { args: word, claim: first, when: sub, manual: true }
  relative-after-noun: { claim: clause-after, when: relative }
  relative-before-noun: { claim: clause-before, when: relative }
  clause-before-main: { claim: clause-before, when: sub }
  clause-after-main: { claim: clause-after, when: sub }
  content-before-verb: { claim: clause-before, when: content }
  content-after-verb: { claim: clause-after, when: content }
  quotative-after-quote: { args: word, claim: last, when: sub, manual: true }
  converb-before-main: { claim: "last, clause-before", when: sub, manual: true }
  infinitive-last: { claim: last, when: sub, manual: true }
  infinitive-first: { claim: first, when: sub, manual: true }
  reporting-verb-after-quote: { claim: before S, manual: true }
  subject-after-particle: { args: word, claim: after L/X/V, manual: true }
  verb-after-clitics: { claim: after V/Vb/Vc/O/R/E/X, manual: true }
  # Words: order inside a phrase
  adjective-before-noun: {}
  adjective-after-noun: {}
  word-before-noun: { args: word }
  word-after-noun: { args: word }
  word-before-word: { args: word word }
  owner-before-thing: {}
  owner-after-thing: {}
  # Words: articles, number and agreement
  definite-known: { args: word }
  indefinite-new: { args: word }
  definite-ending: {}
  definite-for-general: {}
  definite-repeated: {}
  no-article: {}
  partitive-amount: { args: word }
  article-agrees: {}
  adjective-agrees: {}
  adjective-ending-after: { args: word }
  adjective-is-verb: {}
  word-agrees-with: { args: word word }
  noun-gender: { args: word label }
  noun-class-agrees: { args: word }
  things-plural-as-singular: {}
  plural-form: {}
  plural-with: { args: word }
  word-never-changes: { args: word }
  doubling: {}
  singular-after-number: {}
  number-takes-form: { args: word label }
  dual-for-two: {}
  classifier-needed: { args: word }
  classifier-for-noun: { args: word word }
  # Words: cases and particles
  preposition-takes-case: { args: word label }
  postposition-takes-case: { args: word label }
  verb-takes-case: { args: word label }
  subject-case: { args: label }
  object-case: { args: label }
  receiver-case: { args: label }
  owner-case: { args: label }
  experiencer-case: { args: label }
  complement-case: { args: label }
  location-case: { args: label }
  destination-case: { args: label }
  source-case: { args: label }
  means-case: { args: label }
  time-case: { args: label }
  negation-case: { args: label }
  address-form: {}
  specific-object-marked: {}
  animate-object: {}
  whole-or-partial-object: {}
  ergative-doer: {}
  topic-marker: { args: word }
  subject-marker: { args: word }
  object-marker: { args: word }
  receiver-marker: { args: word }
  place-marker: { args: word }
  action-place-marker: { args: word }
  destination-marker: { args: word }
  source-marker: { args: word }
  time-marker: { args: word }
  means-marker: { args: word }
  position-noun: { args: word }
  modifier-linker: { args: word }
  # Words: possession and pronouns
  possession-with: { args: word }
  possessive-ending: {}
  possessive-agrees: {}
  own-possessive: { args: word }
  ezafe-link: {}
  construct-state: {}
  pronoun-in-word: {}
  pronoun-repeats-noun: { args: word }
  reflexive-verb: { args: word }
  inclusive-we: { args: word word }
  # Words: verbs
  verb-agrees: {}
  verb-agrees-gender: {}
  verb-agrees-with-object: {}
  verb-form-after: { args: word label }
  verb-form-before: { args: word label }
  plain-verb-with: { args: word }
  one-verb-changes: {}
  verb-linker: { args: word }
  auxiliary-forms-tense: { args: word label }
  auxiliary-choice: { args: word word }
  helper-carries-tense: { args: word }
  negative-verb: { args: word }
  negative-in-verb: {}
  negative-concord: { args: word }
  single-negative: { args: word }
  split-verb: { args: word }
  light-verb: { args: word }
  compound-verb-nuance: { args: word }
  perfective-for-whole: {}
  imperfective-for-ongoing: {}
  perfect-for-result: {}
  present-for-habit: {}
  present-for-future: {}
  present-for-continuing: {}
  perfect-for-continuing: {}
  tense-matches-time: {}
  new-situation: { args: word }
  lasting-state: { args: word }
  subjunctive-for-unreal: {}
  hearsay-form: {}
  linking-verb-form: { args: word }
  motion-verb-kind: { args: word }
  actor-voice: {}
  object-voice: {}
  transitive-pair: { args: word word }
  be-for-identity: { args: word }
  be-for-state: { args: word }
  animate-or-thing: { args: word word }
  # Words: sound, politeness and what is left unsaid
  vowel-harmony: {}
  form-by-next-sound: { args: word }
  form-by-previous-sound: { args: word }
  stem-changes: { args: word }
  contraction: { args: word word }
  polite-you: { args: word }
  polite-ending: { args: word }
  honorific-form: { args: word }
  humble-form: { args: word }
  kin-term-as-pronoun: { args: word }
  subject-in-verb: {}
  left-unsaid: {}
  no-verb-be: {}
  time-from-context: {}
  impersonal-no-subject: {}
  no-linker-needed: {}
  verb-singular-before-subject: {}
  number-opposite-gender: {}
  subjunctive-for-future: { args: word }
  form-of-word: { args: word word }
  person-ending-on: { args: word }
  subject-as-owner: {}
  neutral-degree-word: { args: word }
  sums-up-before-verb: { args: word }
  result-reachable: { args: word }
  verb-partner-position: {}
  verb-marks-definite-object: {}
  # Words: general notes for mistakes
  word-needed: { args: word }
  word-not-needed: { args: word }
  fixed-pair: { args: word word }
  fixed-expression: { args: word }
  verb-takes-preposition: { args: word word }
  verb-takes-direct-object: { args: word }
  word-for-this-sense: { args: word word }
  form-needed: { args: label }
  form-matches-speaker: {}
  form-matches-listener: {}
  # Constructions: A1
  negation-with: { args: word }
  negation-around-verb: { args: word word }
  question-with: { args: word }
  question-by-intonation: {}
  question-by-alternatives: { args: word }
  have-with: { args: word }
  have-as-existence: { args: word }
  existence-with: { args: word }
  absence-with: { args: word }
  like-with: { args: word }
  liked-thing-is-subject: { args: word }
  want-with: { args: word }
  command-form: {}
  negative-command-with: { args: word }
  suggestion-with: { args: word }
  ability-with: { args: word }
  skill-or-possibility: { args: word word }
  # Constructions: A2
  past-with: { args: word }
  past-negation-with: { args: word }
  future-with: { args: word }
  plan-with: { args: word }
  progressive-with: { args: word }
  simple-form-for-progress: {}
  adverb-with: { args: word }
  comparative-with: { args: word }
  than-with: { args: word }
  superlative-with: { args: word }
  equality-with: { args: word }
  necessity-with: { args: word }
  advice-with: { args: word }
  reason-with: { args: word }
  contrast-with: { args: word }
  consequence-with: { args: word }
  request-with: { args: word }
  experience-with: { args: word }
  already-with: { args: word }
  still-with: { args: word }
  not-yet-with: { args: word }
  that-clause-with: { args: word }
  when-with: { args: word }
  # Constructions: B1
  relative-with: { args: word }
  relative-word-form: {}
  relative-by-verb-form: { args: word }
  relative-correlative: { args: word word }
  condition-with: { args: word }
  unless-with: { args: word }
  as-long-as-with: { args: word }
  background-and-event: { args: word word }
  before-with: { args: word }
  after-with: { args: word }
  purpose-with: { args: word }
  purpose-for-other-with: { args: word }
  reported-tense-shifts: {}
  reported-tense-stays: {}
  indirect-question-with: { args: word }
  indirect-question-order: {}
  ask-someone-with: { args: word }
  duration-with: { args: word }
  since-with: { args: word }
  past-habit-with: { args: word }
  start-stop-with: { args: word }
  become-with: { args: word }
  passive-with: { args: word }
  agent-with: { args: word }
  people-in-general-with: { args: word }
  possibility-with: { args: word }
  deduction-with: { args: word }
  seeming-with: { args: word }
  too-much-with: { args: word }
  enough-with: { args: word }
  although-with: { args: word }
  # Constructions: B2
  unreal-condition-with: { args: word }
  unreal-result-with: { args: word }
  past-form-for-unreal: {}
  wish-with: { args: word }
  unreal-past-with: { args: word }
  should-have-with: { args: word }
  have-done-with: { args: word }
  causative-with: { args: word }
  permission-with: { args: word }
  degree-result-with: { args: word }
  the-more-with: { args: word word }
  in-step-with: { args: word }
  earlier-past-with: { args: word }
  as-soon-as-with: { args: word }
  until-with: { args: word }
  empty-negative: { args: word }
  not-only-with: { args: word word }
  either-or-with: { args: word }
  neither-nor-with: { args: word }
  whose-with: { args: word }
  where-clause-with: { args: word }
  extra-information: {}
  instead-with: { args: word }
  without-doing-with: { args: word }
  preference-with: { args: word }
  hearsay-with: { args: word }
  demand-takes-form: { args: label }
  whereas-with: { args: word }
  despite-with: { args: word }
  even-if-with: { args: word }
  # Constructions: C1
  single-out-with: { args: word }
  lead-up-with: { args: word }
  no-matter-with: { args: word }
  whether-or-not-with: { args: word }
  mixed-condition: {}
  past-deduction-with: { args: word }
  accompanying-with: { args: word }
  shared-subject: {}
  action-as-noun-with: { args: word }
  formal-link-with: { args: word }
  tendency-with: { args: word }
  partial-denial-with: { args: word }
  provided-with: { args: word }
  in-case-with: { args: word }
  otherwise-with: { args: word }
  only-after-with: { args: word }
  as-if-with: { args: word }
  just-as-with: { args: word }
  let-alone-with: { args: word }
  far-from-with: { args: word }
  not-so-much-with: { args: word }
  # Constructions: C2
  double-negative: {}
  understatement-with: { args: word }
  rhetorical-question: {}
  parallel-halves: {}
  formal-duty-with: { args: word }
  formal-right-with: { args: word }
  remote-condition-with: { args: word }
  extent-with: { args: word }
  deny-inference-with: { args: word }
  soften-with: { args: word }
  tactful-refusal-with: { args: word }
  literary-form: { args: word }
  foreshadow-with: { args: word }
  nested-clauses: {}
  were-it-not-with: { args: word }
  on-the-verge-with: { args: word }
  nearly-with: { args: word }
  repeat-left-out: {}
  stand-in-word: { args: word }
  former-latter-with: { args: word word }
  respectively-with: { args: word }
  concede-return-with: { args: word word }
  all-the-more-with: { args: word }
