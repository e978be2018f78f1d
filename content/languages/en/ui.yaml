# Buttons and tabs must be short: they share a row on a phone 320 points wide.
# The app puts quotation marks around {{word}}, {{phrase}} and {{typed}}.

action.continue: Continue
action.back: Back
action.close: Close
action.cancel: Cancel
action.retry: Retry
action.skip: Skip
action.start: Start
action.listen: Listen
action.listen-slowly: Listen slowly
action.clear-search: Clear search
action.home: Back to the path
state.loading: Loading…
state.no-results: Nothing found. Try another spelling.

# The names of a sentence's parts, as school grammar calls them. They label small chips.
role.subject: Subject
role.verb: Verb
role.object: Object
role.complement: Complement # what the subject is or becomes: "a doctor", "tired"
role.time: Time
role.place: Place
role.receiver: Receiver
role.topic: Topic
role.experiencer: Person concerned # who feels, has or does, without being the subject
role.manner: How or why
role.link: Link # a linking word
role.other: Other

# Shown above a sentence, joined by dots. Names cannot be inflected, so use a colon or an arrow if need be.
context.by: "{{who}} speaking"
context.to: to {{who}}
context.about: about {{who}}
context.female: "{{name}} (f)"
context.male: "{{name}} (m)"
context.a-man: a man
context.a-woman: a woman
context.men: some men
context.women: some women
context.a-group: a group
context.familiar: familiar
context.polite: polite
context.inclusive: “we” includes the listener
context.exclusive: “we” without the listener

gloss.here: "{{literal}}, here: {{sense}}"
why.now.first: Here this part comes first.
why.now.last: Here this part comes last.
why.now.after: Here this part comes after {{phrase}}.
why.usual.first: More often it comes first.
why.usual.last: More often it comes last.
why.usual.after: More often it comes after {{phrase}}.

route.title: Turn words into sentences
route.source: I speak
route.target: I am learning
route.search: Search languages
route.same: Choose two different languages to continue.

level.title: Where do you want to start?
level.skipping: Earlier levels are marked as skipped. You can still play them.
level.start: Start at {{level}}
level.A1.name: Beginner
level.A1.can: I can say simple things about myself and daily life.
level.A2.name: Elementary
level.A2.can: I can talk about the past, make plans and give reasons.
level.B1.name: Intermediate
level.B1.can: I can link ideas, set conditions and report what others say.
level.B2.name: Upper intermediate
level.B2.can: I can imagine, regret and make a case.
level.C1.name: Advanced
level.C1.can: I can stress a point, qualify a claim and negotiate.
level.C2.name: Mastery
level.C2.can: I can use irony, tact and formal or literary style.

placement.offer: Not sure? Try five sentences
placement.pass: I don’t know
placement.result: We suggest starting at {{level}}
placement.score: "Right answers: {{right}} of {{total}}"
placement.other: Choose another level

path.power: Sentence Building Power
path.due: due for review # under a large number
path.growing: "Patterns on their way: {{number}}" # practiced, but not yet mastered
path.level-share: "{{level}} patterns mastered: {{done}} of {{total}}"
path.resume: Continue · step {{step}} of {{total}}
path.free-units: The first three A1 units are free.
path.show-free: Show them
path.change-route: Change languages

# A unit's state.
status.locked: Locked
status.premium: Premium
status.available: Available
status.in-progress: In progress
status.completed: Completed
status.skipped: Skipped

unit.locked: Finish the unit before this one to open it.
unit.leave: Save and leave
unit.progress: Progress
unit.review: Unit review
unit.complete: Unit complete!
unit.level-complete: Level {{level}} complete!
unit.accuracy: Accuracy
unit.sentences: Sentences
unit.words: Words
unit.learned: What you practiced
unit.almost: Almost there
unit.almost-why: You need {{needed}} to complete this unit. One more review will help it stick.
unit.review-again: Review again

match.title: Match the words
match.right: Matched.
match.wrong: Those two don’t match.

pattern.title: New pattern
pattern.shape: How it is built
pattern.example: Example

build.title: Build the sentence
build.answer: Your answer
build.bank: Tiles # the word cards that a sentence is built from
build.check: Check
build.hint: Hint
build.hint-step: Hint {{step}} of 3
build.hint-role: "Next comes: {{role}}"
build.hint-placed: The next tile is {{word}}.
build.hint-done: Nothing is missing. Check your answer.
build.hint-extra: The sentence ends before {{word}}.
build.right: Correct!
build.wrong: Not quite
build.wrong-at: Look at position {{position}}.
build.missing: Something is still missing.
build.tries: "Tries left: {{number}}"
build.solution: Here is the solution
build.placed: Placed {{word}}.
build.removed: Removed {{word}}.
build.insert: Insert before {{word}}
build.tip: Hold a tile to see its meaning. Tap between two tiles to insert one there.
build.object: My answer was right
build.objected: Noted. This answer won’t count against you, and it is listed in Settings.

type.title: Type the sentence
type.by-reading: You can also type it in Latin letters.
type.show-tiles: Show tiles
type.accents: "Mind the spelling: {{word}}"
type.other-form: "{{typed}} is a different form. Look at the marks on its letters."
type.other-word: This sentence uses another word than {{typed}}, so your answer was not graded. Try again, or show the tiles.

listen.title: Build what you hear
listen.cannot: Can’t listen now

find.title: "Tap this part: {{role}}"

xray.button: X-ray # opens the analysis of a sentence
xray.title: Sentence X-ray
xray.meaning: Meaning
xray.why: Why here
xray.unsaid: Good to know
xray.also: Also right
xray.more: Show more
xray.clause.main: Main clause
xray.clause.adverbial: Dependent clause
xray.clause.relative: Describing clause

word.form: Dictionary form
word.sentences: Sentences with this word

correct.title: Tap the mistake
correct.choose: Choose what belongs there
correct.not-here: That part is fine. Look again.

story.title: Story
story.tip: Tap a sentence for its translation and X-ray.
story.question: Question {{number}} of {{total}}
story.translate: Show translation
story.reread: Read the story again

speak.title: Say it aloud
speak.record: Record
speak.stop: Stop
speak.play: Play back
speak.recording: Recording… up to 15 seconds
speak.private: Your recording stays on this device and is deleted when you leave the app.
speak.reason: The microphone lets you record a sentence and listen to yourself. Recordings never leave your device.
speak.denied: The microphone is off
speak.open-settings: Open settings
speak.browser-steps: Allow the microphone in your browser’s settings for this site, then try again.
speak.failed: The recording didn’t work. Try again.
speak.no-voice: This device has no voice for this language. You can add one in its text-to-speech settings.

review.title: Review
review.empty: Nothing due — next review at {{time}}
review.none-yet: Nothing to review yet. What you learn in a unit comes back here.
review.weakest: Practice your weakest patterns
review.done: Review done!
review.remaining: "Still due: {{number}}"
review.more: Keep going

words.title: Words
words.search: Search words
words.empty: The words you learn will gather here.
words.first-unit: Start the first unit
words.strength: Strength {{box}} of 5
words.due-now: Due now
words.due: "Next review: {{date}}"

patterns.title: Patterns
patterns.search: Search patterns
patterns.practice: Practice this
patterns.mastered: Mastered
patterns.growing: On its way
patterns.new: Not started

progress.title: Progress
progress.power-how: A pattern is mastered once you have recalled all five of its sentences over several days. Higher levels add more power.
progress.mastered: Patterns mastered
progress.units: Units completed
progress.of: "{{done}} of {{total}}"
progress.days: Last 30 days
progress.streak_one: "{{count}} day in a row"
progress.streak_other: "{{count}} days in a row"
progress.studied: "Days with practice: {{number}}"

paywall.title: Open the whole course
paywall.levels: Every unit, from A1 to C2
paywall.routes: Every language, in any direction
paywall.offline: Offline, with no ads and no account
paywall.plan: Premium, yearly
paywall.price: "{{price}} a year"
paywall.trial_one: Free for {{count}} day, then {{price}} a year.
paywall.trial_other: Free for {{count}} days, then {{price}} a year.
paywall.renewal: The subscription renews every year until you cancel. To avoid a charge, cancel in your store account at least 24 hours before the year or the trial ends.
paywall.unavailable: Price unavailable
paywall.buy: Buy
paywall.restore: Restore purchase
paywall.manage: Manage subscription
paywall.nothing: No active subscription found
paywall.pending: Your purchase is waiting for approval. Premium opens as soon as the store confirms it.
paywall.failed: The store could not complete that.
paywall.active: Premium is active
paywall.privacy: Privacy policy
paywall.terms: Terms of use

settings.title: Settings
settings.routes: Your languages
settings.routes-note: Each pair of languages keeps its own progress.
settings.add-route: Add languages
settings.level: Starting level
settings.theme: Theme
settings.theme.light: Light
settings.theme.dark: Dark
settings.theme.colourful: Colorful
settings.learning: Learning
settings.speaking: Speaking activities
settings.readings: Pronunciation above words
settings.typing: Type well-known sentences in Review
settings.listening: Listening exercises in Review
settings.tile-speech: Say a tile when it is tapped
settings.rate: Speech rate
settings.slower: Slower
settings.faster: Faster
settings.data: Your data
settings.reset: Reset progress
settings.reset-ask: Reset progress for these languages?
settings.reset-note: Their units, reviews and words will be erased. This cannot be undone.

objections.title: Answers you think were right
objections.note: They stay on this device unless you export them.
objections.export: Export this list
objections.clear: Clear this list

backup.export: Export a backup
backup.import: Import a backup
backup.anki: Export sentences for Anki
backup.ask: Replace your progress with this backup?
backup.made: Saved on {{date}}
backup.summary: "Units completed: {{units}} · Review items: {{items}}"
backup.warning: All progress on this device will be replaced. A backup does not include Premium.
backup.confirm: Replace
backup.done: Backup imported.
backup.cut-off: This backup is incomplete or damaged. Nothing was changed.
backup.foreign: This file is not a backup from this app. Nothing was changed.
backup.newer: This backup comes from a newer version. Update the app first. Nothing was changed.
backup.too-large: This file is larger than 20 MB, so it cannot be a backup. Nothing was changed.
backup.failed: The file could not be opened or saved.

about.title: About
about.version: Version {{version}}
about.privacy: Privacy
about.privacy-text: There is no account, advertising or analytics. Your progress and recordings stay on this device and out of cloud backups. To move your progress, export a backup in Settings.
about.course: How the course was made
about.course-text: The course was written and reviewed by AI language models. No native speaker has reviewed it, so it may contain mistakes.
about.checked: How far each language has been checked
about.reviews: "Independent model reviews: {{number}}"
about.blind-solve: Another model solved a sample of its exercises without seeing the answers.
about.spelled: Its spelling was checked against a dictionary.
about.not-spelled: No reliable dictionary could check its spelling.
about.least-checked: "These languages are the least checked: {{languages}}"
about.licences: Licenses
about.licences-text: The course text is the app’s own. The app is built with these open-source works.

storage.save-failed: Your progress could not be saved. Free up some space, then retry.
storage.blocked: This browser blocks storage, so your progress will be lost when you close it.
storage.damaged: Some saved progress is damaged
storage.damaged-text: You can go on with everything that is still readable, or start again. Nothing has been erased.
storage.keep: Keep what is readable
storage.reset-keep-route: Reset, but keep my languages
storage.reset-all: Reset everything
storage.newer: Your progress was saved by a newer version of the app. Update the app to go on. Nothing was changed.

error.title: Something went wrong
error.text: Your saved progress is safe.
error.not-found: This page does not exist.
error.pack: This language could not be loaded.
