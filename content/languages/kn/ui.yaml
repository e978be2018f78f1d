action.continue: ಮುಂದುವರಿಸಿ
action.back: ಹಿಂದೆ
action.close: ಮುಚ್ಚಿ
action.cancel: ರದ್ದುಮಾಡಿ
action.retry: ಮರುಪ್ರಯತ್ನಿಸಿ
action.skip: ಬಿಟ್ಟುಬಿಡಿ
action.start: ಆರಂಭಿಸಿ
action.listen: ಆಲಿಸಿ
action.listen-slowly: ನಿಧಾನವಾಗಿ ಆಲಿಸಿ
action.clear-search: ಹುಡುಕಾಟ ಅಳಿಸಿ
action.home: ಪಾಠಗಳಿಗೆ ಹಿಂತಿರುಗಿ
state.loading: ಲೋಡ್ ಆಗುತ್ತಿದೆ…
state.no-results: ಏನೂ ಸಿಗಲಿಲ್ಲ. ಬೇರೆ ಕಾಗುಣಿತ ಪ್ರಯತ್ನಿಸಿ.

role.subject: ಕರ್ತೃ
role.verb: ಕ್ರಿಯಾಪದ
role.object: ಕರ್ಮಪದ
role.complement: ಪೂರಕ
role.time: ಸಮಯ
role.place: ಸ್ಥಳ
role.receiver: ಪಡೆಯುವವರು
role.topic: ವಿಷಯ
role.experiencer: ಸಂಬಂಧಪಟ್ಟವರು
role.manner: ಹೇಗೆ, ಏಕೆ
role.link: ಜೋಡಣೆ
role.other: ಇತರೆ

context.by: "ಹೇಳುವವರು: {{who}}"
context.to: "ಕೇಳುಗರು: {{who}}"
context.about: "ಯಾರ ಬಗ್ಗೆ: {{who}}"
context.female: "{{name}} (ಸ್ತ್ರೀ)"
context.male: "{{name}} (ಪುರುಷ)"
context.a-man: ಒಬ್ಬ ಪುರುಷ
context.a-woman: ಒಬ್ಬ ಮಹಿಳೆ
context.men: ಕೆಲವು ಪುರುಷರು
context.women: ಕೆಲವು ಮಹಿಳೆಯರು
context.a-group: ಒಂದು ಗುಂಪು
context.familiar: ಸಲುಗೆಯಿಂದ
context.polite: ಗೌರವದಿಂದ
context.inclusive: ಕೇಳುಗರೂ ಸೇರಿದ “ನಾವು”
context.exclusive: ಕೇಳುಗರು ಸೇರದ “ನಾವು”

gloss.here: "{{literal}}, ಇಲ್ಲಿ: {{sense}}"
why.now.first: ಇಲ್ಲಿ ಈ ಭಾಗ ಮೊದಲು ಬಂದಿದೆ.
why.now.last: ಇಲ್ಲಿ ಈ ಭಾಗ ಕೊನೆಯಲ್ಲಿ ಬಂದಿದೆ.
why.now.after: ಇಲ್ಲಿ ಈ ಭಾಗ {{phrase}} ನಂತರ ಬಂದಿದೆ.
why.usual.first: ಹೆಚ್ಚಾಗಿ ಇದು ಮೊದಲು ಬರುತ್ತದೆ.
why.usual.last: ಹೆಚ್ಚಾಗಿ ಇದು ಕೊನೆಯಲ್ಲಿ ಬರುತ್ತದೆ.
why.usual.after: ಹೆಚ್ಚಾಗಿ ಇದು {{phrase}} ನಂತರ ಬರುತ್ತದೆ.

route.title: ಪದಗಳಿಂದ ವಾಕ್ಯ ಕಟ್ಟಿ
route.source: ನನ್ನ ಭಾಷೆ
route.target: ಕಲಿಯುವ ಭಾಷೆ
route.search: ಭಾಷೆಗಳನ್ನು ಹುಡುಕಿ
route.same: ಮುಂದುವರಿಯಲು ಎರಡು ಬೇರೆಬೇರೆ ಭಾಷೆಗಳನ್ನು ಆರಿಸಿ.

level.title: ಎಲ್ಲಿಂದ ಆರಂಭಿಸುತ್ತೀರಿ?
level.skipping: ಹಿಂದಿನ ಹಂತಗಳನ್ನು ಬಿಡಲಾಗಿದೆ ಎಂದು ಗುರುತಿಸಲಾಗುತ್ತದೆ. ಆದರೂ ಅವನ್ನು ಅಭ್ಯಾಸ ಮಾಡಬಹುದು.
level.start: "{{level}} ಹಂತದಿಂದ ಆರಂಭಿಸಿ"
level.A1.name: ಆರಂಭಿಕ
level.A1.can: ನನ್ನ ಬಗ್ಗೆ ಮತ್ತು ದಿನಚರಿಯ ಬಗ್ಗೆ ಸರಳವಾಗಿ ಹೇಳಬಲ್ಲೆ.
level.A2.name: ಪ್ರಾಥಮಿಕ
level.A2.can: ಹಿಂದೆ ನಡೆದದ್ದನ್ನು ಹೇಳಬಲ್ಲೆ, ಯೋಜನೆ ಮಾಡಬಲ್ಲೆ, ಕಾರಣ ಕೊಡಬಲ್ಲೆ.
level.B1.name: ಮಧ್ಯಮ
level.B1.can: ವಿಚಾರಗಳನ್ನು ಜೋಡಿಸಬಲ್ಲೆ, ಷರತ್ತು ಹಾಕಬಲ್ಲೆ, ಇತರರ ಮಾತನ್ನು ತಿಳಿಸಬಲ್ಲೆ.
level.B2.name: ಮೇಲ್ಮಧ್ಯಮ
level.B2.can: ಕಲ್ಪನೆ ಮತ್ತು ವಿಷಾದವನ್ನು ವ್ಯಕ್ತಪಡಿಸಬಲ್ಲೆ, ವಾದ ಮಂಡಿಸಬಲ್ಲೆ.
level.C1.name: ಪ್ರೌಢ
level.C1.can: ಒತ್ತಿ ಹೇಳಬಲ್ಲೆ, ತೂಗಿ ಮಾತನಾಡಬಲ್ಲೆ, ಸಂಧಾನ ನಡೆಸಬಲ್ಲೆ.
level.C2.name: ಪ್ರಾವೀಣ್ಯ
level.C2.can: ವ್ಯಂಗ್ಯ, ನಯ ಹಾಗೂ ಔಪಚಾರಿಕ ಅಥವಾ ಸಾಹಿತ್ಯಿಕ ಶೈಲಿಯನ್ನು ಬಳಸಬಲ್ಲೆ.

placement.offer: ಖಚಿತವಿಲ್ಲವೇ? ಐದು ವಾಕ್ಯ ಪ್ರಯತ್ನಿಸಿ
placement.pass: ಗೊತ್ತಿಲ್ಲ
placement.result: "{{level}} ಹಂತದಿಂದ ಆರಂಭಿಸುವುದು ಸೂಕ್ತ"
placement.score: "ಸರಿ ಉತ್ತರಗಳು: {{total}}ರಲ್ಲಿ {{right}}"
placement.other: ಬೇರೆ ಹಂತ ಆರಿಸಿ

path.power: ವಾಕ್ಯ ರಚನಾ ಶಕ್ತಿ
path.due: ಪುನರಭ್ಯಾಸಕ್ಕೆ ಬಾಕಿ
path.growing: "ಕಲಿಯುತ್ತಿರುವ ಮಾದರಿಗಳು: {{number}}"
path.level-share: "ಕರಗತವಾದ {{level}} ಮಾದರಿಗಳು: {{total}}ರಲ್ಲಿ {{done}}"
path.resume: ಮುಂದುವರಿಸಿ · ಹೆಜ್ಜೆ {{step}}/{{total}}
path.free-units: A1 ಹಂತದ ಮೊದಲ ಮೂರು ಪಾಠಗಳು ಉಚಿತ.
path.show-free: ತೋರಿಸಿ
path.change-route: ಭಾಷೆಗಳನ್ನು ಬದಲಿಸಿ

status.locked: ಲಾಕ್ ಆಗಿದೆ
status.premium: ಪ್ರೀಮಿಯಂ
status.available: ಲಭ್ಯ
status.in-progress: ನಡೆಯುತ್ತಿದೆ
status.completed: ಮುಗಿದಿದೆ
status.skipped: ಬಿಡಲಾಗಿದೆ

unit.locked: ಇದನ್ನು ತೆರೆಯಲು ಹಿಂದಿನ ಪಾಠವನ್ನು ಮುಗಿಸಿ.
unit.leave: ಉಳಿಸಿ ನಿರ್ಗಮಿಸಿ
unit.progress: ಪ್ರಗತಿ
unit.review: ಪಾಠದ ಪುನರಭ್ಯಾಸ
unit.complete: ಪಾಠ ಮುಗಿಯಿತು!
unit.level-complete: "{{level}} ಹಂತ ಮುಗಿಯಿತು!"
unit.accuracy: ನಿಖರತೆ
unit.sentences: ವಾಕ್ಯಗಳು
unit.words: ಪದಗಳು
unit.learned: ನೀವು ಅಭ್ಯಾಸ ಮಾಡಿದ್ದು
unit.almost: ಇನ್ನು ಸ್ವಲ್ಪವೇ ಬಾಕಿ
unit.almost-why: ಈ ಪಾಠವನ್ನು ಮುಗಿಸಲು {{needed}} ಬೇಕು. ಇನ್ನೊಮ್ಮೆ ಅಭ್ಯಾಸ ಮಾಡಿದರೆ ನೆನಪಿನಲ್ಲಿ ಉಳಿಯುತ್ತದೆ.
unit.review-again: ಮತ್ತೆ ಅಭ್ಯಾಸ ಮಾಡಿ

match.title: ಪದಗಳನ್ನು ಹೊಂದಿಸಿ
match.right: ಹೊಂದಿಕೆಯಾಯಿತು.
match.wrong: ಇವೆರಡು ಹೊಂದುವುದಿಲ್ಲ.

pattern.title: ಹೊಸ ಮಾದರಿ
pattern.shape: ಇದರ ರಚನೆ
pattern.example: ಉದಾಹರಣೆ

build.title: ವಾಕ್ಯ ರಚಿಸಿ
build.answer: ನಿಮ್ಮ ಉತ್ತರ
build.bank: ಪದಚೀಟಿಗಳು
build.check: ಪರಿಶೀಲಿಸಿ
build.hint: ಸುಳಿವು
build.hint-step: ಸುಳಿವು {{step}}/3
build.hint-role: "ಮುಂದೆ ಬರುವುದು: {{role}}"
build.hint-placed: ಮುಂದಿನ ಚೀಟಿ {{word}}.
build.hint-done: ಏನೂ ಬಿಟ್ಟುಹೋಗಿಲ್ಲ. ಉತ್ತರವನ್ನು ಪರಿಶೀಲಿಸಿ.
build.hint-extra: ವಾಕ್ಯ {{word}} ಪದಕ್ಕಿಂತ ಮೊದಲೇ ಮುಗಿಯುತ್ತದೆ.
build.right: ಸರಿಯಾಗಿದೆ!
build.wrong: ಸರಿಯಾಗಿಲ್ಲ
build.wrong-at: "{{position}}ನೇ ಸ್ಥಾನವನ್ನು ಗಮನಿಸಿ."
build.missing: ಇನ್ನೂ ಏನೋ ಬಿಟ್ಟುಹೋಗಿದೆ.
build.tries: "ಉಳಿದ ಪ್ರಯತ್ನಗಳು: {{number}}"
build.solution: ಸರಿ ಉತ್ತರ ಇಲ್ಲಿದೆ
build.placed: "{{word}} ಇಡಲಾಗಿದೆ."
build.removed: "{{word}} ತೆಗೆಯಲಾಗಿದೆ."
build.insert: "{{word}} ಪದಕ್ಕಿಂತ ಮೊದಲು ಸೇರಿಸಿ"
build.tip: ಅರ್ಥ ನೋಡಲು ಚೀಟಿಯನ್ನು ಒತ್ತಿ ಹಿಡಿಯಿರಿ. ಎರಡು ಚೀಟಿಗಳ ನಡುವೆ ಇನ್ನೊಂದನ್ನು ಸೇರಿಸಲು ಅಲ್ಲಿ ಟ್ಯಾಪ್ ಮಾಡಿ.
build.object: ನನ್ನ ಉತ್ತರ ಸರಿಯಿತ್ತು
build.objected: ಗಮನಿಸಲಾಗಿದೆ. ಈ ಉತ್ತರವನ್ನು ತಪ್ಪೆಂದು ಎಣಿಸುವುದಿಲ್ಲ. ಇದು ಸೆಟ್ಟಿಂಗ್‌ಗಳಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.

type.title: ವಾಕ್ಯವನ್ನು ಟೈಪ್ ಮಾಡಿ
type.by-reading: ಇಂಗ್ಲಿಷ್ ಅಕ್ಷರಗಳಲ್ಲೂ ಟೈಪ್ ಮಾಡಬಹುದು.
type.show-tiles: ಚೀಟಿ ತೋರಿಸಿ
type.accents: "ಕಾಗುಣಿತ ಗಮನಿಸಿ: {{word}}"
type.other-form: "{{typed}} ಬೇರೆ ರೂಪ. ಅಕ್ಷರಗಳ ಮೇಲಿನ ಚಿಹ್ನೆಗಳನ್ನು ಗಮನಿಸಿ."
type.other-word: ಈ ವಾಕ್ಯದಲ್ಲಿ {{typed}} ಬದಲು ಬೇರೆ ಪದ ಇದೆ, ಹಾಗಾಗಿ ಉತ್ತರಕ್ಕೆ ಅಂಕ ನೀಡಿಲ್ಲ. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ, ಅಥವಾ ಚೀಟಿಗಳನ್ನು ನೋಡಿ.

listen.title: ಆಲಿಸಿ, ವಾಕ್ಯ ರಚಿಸಿ
listen.cannot: ಈಗ ಆಲಿಸಲಾಗದು

find.title: "ಈ ಭಾಗವನ್ನು ಟ್ಯಾಪ್ ಮಾಡಿ: {{role}}"

xray.button: ಎಕ್ಸ್-ರೇ
xray.title: ವಾಕ್ಯದ ಎಕ್ಸ್-ರೇ
xray.meaning: ಅರ್ಥ
xray.why: ಇಲ್ಲಿ ಏಕೆ
xray.unsaid: ತಿಳಿದಿರಲಿ
xray.also: ಇದೂ ಸರಿ
xray.more: ಇನ್ನಷ್ಟು ತೋರಿಸಿ
xray.clause.main: ಮುಖ್ಯ ವಾಕ್ಯ
xray.clause.adverbial: ಉಪವಾಕ್ಯ
xray.clause.relative: ವರ್ಣಿಸುವ ಉಪವಾಕ್ಯ

word.form: ನಿಘಂಟಿನ ರೂಪ
word.sentences: ಈ ಪದ ಇರುವ ವಾಕ್ಯಗಳು

correct.title: ತಪ್ಪನ್ನು ಟ್ಯಾಪ್ ಮಾಡಿ
correct.choose: ಅಲ್ಲಿಗೆ ಹೊಂದುವುದನ್ನು ಆರಿಸಿ
correct.not-here: ಆ ಭಾಗ ಸರಿಯಿದೆ. ಮತ್ತೆ ನೋಡಿ.

story.title: ಕಥೆ
story.tip: ಅನುವಾದ ಮತ್ತು ಎಕ್ಸ್-ರೇ ನೋಡಲು ವಾಕ್ಯವನ್ನು ಟ್ಯಾಪ್ ಮಾಡಿ.
story.question: ಪ್ರಶ್ನೆ {{number}}/{{total}}
story.translate: ಅನುವಾದ ತೋರಿಸಿ
story.reread: ಕಥೆಯನ್ನು ಮತ್ತೆ ಓದಿ

speak.title: ಜೋರಾಗಿ ಹೇಳಿ
speak.record: ರೆಕಾರ್ಡ್
speak.stop: ನಿಲ್ಲಿಸಿ
speak.play: ಪ್ಲೇ ಮಾಡಿ
speak.recording: ರೆಕಾರ್ಡ್ ಆಗುತ್ತಿದೆ… ಗರಿಷ್ಠ 15 ಸೆಕೆಂಡ್
speak.private: ನಿಮ್ಮ ರೆಕಾರ್ಡಿಂಗ್ ಈ ಸಾಧನದಲ್ಲೇ ಇರುತ್ತದೆ. ಆ್ಯಪ್‌ನಿಂದ ಹೊರಬಂದಾಗ ಅಳಿಸಿಹೋಗುತ್ತದೆ.
speak.reason: ಮೈಕ್ರೊಫೋನ್ ಮೂಲಕ ವಾಕ್ಯವನ್ನು ರೆಕಾರ್ಡ್ ಮಾಡಿ ನಿಮ್ಮ ಧ್ವನಿಯನ್ನು ಆಲಿಸಬಹುದು. ರೆಕಾರ್ಡಿಂಗ್ ನಿಮ್ಮ ಸಾಧನದಿಂದ ಹೊರಹೋಗುವುದಿಲ್ಲ.
speak.denied: ಮೈಕ್ರೊಫೋನ್ ಆಫ್ ಆಗಿದೆ
speak.open-settings: ಸೆಟ್ಟಿಂಗ್ ತೆರೆಯಿರಿ
speak.browser-steps: ಬ್ರೌಸರ್ ಸೆಟ್ಟಿಂಗ್‌ಗಳಲ್ಲಿ ಈ ತಾಣಕ್ಕೆ ಮೈಕ್ರೊಫೋನ್ ಅನುಮತಿ ನೀಡಿ, ನಂತರ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.
speak.failed: ರೆಕಾರ್ಡ್ ಆಗಲಿಲ್ಲ. ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.
speak.no-voice: ಈ ಸಾಧನದಲ್ಲಿ ಈ ಭಾಷೆಯ ಧ್ವನಿ ಇಲ್ಲ. ಪಠ್ಯದಿಂದ ಧ್ವನಿ ಸೆಟ್ಟಿಂಗ್‌ಗಳಲ್ಲಿ ಅದನ್ನು ಸೇರಿಸಬಹುದು.

review.title: ಪುನರಭ್ಯಾಸ
review.empty: "ಏನೂ ಬಾಕಿ ಇಲ್ಲ. ಮುಂದಿನ ಪುನರಭ್ಯಾಸ: {{time}}"
review.none-yet: ಪುನರಭ್ಯಾಸಕ್ಕೆ ಇನ್ನೂ ಏನೂ ಇಲ್ಲ. ಪಾಠದಲ್ಲಿ ಕಲಿತದ್ದು ಇಲ್ಲಿ ಮತ್ತೆ ಬರುತ್ತದೆ.
review.weakest: ಕಷ್ಟದ ಮಾದರಿಗಳನ್ನು ಅಭ್ಯಾಸ ಮಾಡಿ
review.done: ಪುನರಭ್ಯಾಸ ಮುಗಿಯಿತು!
review.remaining: "ಇನ್ನೂ ಬಾಕಿ: {{number}}"
review.more: ಮುಂದುವರಿಸಿ

words.title: ಪದಗಳು
words.search: ಪದಗಳನ್ನು ಹುಡುಕಿ
words.empty: ನೀವು ಕಲಿತ ಪದಗಳು ಇಲ್ಲಿ ಸೇರುತ್ತವೆ.
words.first-unit: ಮೊದಲ ಪಾಠ ಆರಂಭಿಸಿ
words.strength: ಹಿಡಿತ {{box}}/5
words.due-now: ಈಗ ಬಾಕಿ
words.due: "ಮುಂದಿನ ಪುನರಭ್ಯಾಸ: {{date}}"

patterns.title: ಮಾದರಿಗಳು
patterns.search: ಮಾದರಿಗಳನ್ನು ಹುಡುಕಿ
patterns.practice: ಅಭ್ಯಾಸ ಮಾಡಿ
patterns.mastered: ಕರಗತ
patterns.growing: ಕಲಿಕೆಯಲ್ಲಿದೆ
patterns.new: ಆರಂಭಿಸಿಲ್ಲ

progress.title: ಪ್ರಗತಿ
progress.power-how: ಒಂದು ಮಾದರಿಯ ಐದೂ ವಾಕ್ಯಗಳನ್ನು ಹಲವು ದಿನಗಳ ಕಾಲ ನೆನಪಿಸಿಕೊಂಡರೆ ಅದು ಕರಗತವಾಗುತ್ತದೆ. ಮೇಲಿನ ಹಂತಗಳಲ್ಲಿ ಹೆಚ್ಚು ಶಕ್ತಿ ಸಿಗುತ್ತದೆ.
progress.mastered: ಕರಗತವಾದ ಮಾದರಿಗಳು
progress.units: ಮುಗಿಸಿದ ಪಾಠಗಳು
progress.of: "{{total}}ರಲ್ಲಿ {{done}}"
progress.days: ಕಳೆದ 30 ದಿನಗಳು
progress.streak_one: ಸತತ {{count}} ದಿನ
progress.streak_other: ಸತತ {{count}} ದಿನಗಳು
progress.studied: "ಅಭ್ಯಾಸ ಮಾಡಿದ ದಿನಗಳು: {{number}}"

paywall.title: ಪೂರ್ತಿ ಕೋರ್ಸ್ ತೆರೆಯಿರಿ
paywall.levels: A1 ರಿಂದ C2 ವರೆಗಿನ ಎಲ್ಲಾ ಪಾಠಗಳು
paywall.routes: ಯಾವುದೇ ಭಾಷೆಯಿಂದ ಯಾವುದೇ ಭಾಷೆ
paywall.offline: ಆಫ್‌ಲೈನ್; ಜಾಹೀರಾತು ಇಲ್ಲ, ಖಾತೆ ಬೇಕಿಲ್ಲ
paywall.plan: ಪ್ರೀಮಿಯಂ, ವಾರ್ಷಿಕ
paywall.price: ವರ್ಷಕ್ಕೆ {{price}}
paywall.trial_one: "{{count}} ದಿನ ಉಚಿತ, ನಂತರ ವರ್ಷಕ್ಕೆ {{price}}."
paywall.trial_other: "{{count}} ದಿನಗಳು ಉಚಿತ, ನಂತರ ವರ್ಷಕ್ಕೆ {{price}}."
paywall.renewal: ನೀವು ರದ್ದುಮಾಡುವವರೆಗೆ ಚಂದಾದಾರಿಕೆ ಪ್ರತಿ ವರ್ಷ ನವೀಕರಣಗೊಳ್ಳುತ್ತದೆ. ಶುಲ್ಕ ತಪ್ಪಿಸಲು, ವರ್ಷ ಅಥವಾ ಉಚಿತ ಅವಧಿ ಮುಗಿಯುವ ಕನಿಷ್ಠ 24 ಗಂಟೆ ಮೊದಲು ಸ್ಟೋರ್ ಖಾತೆಯಲ್ಲಿ ರದ್ದುಮಾಡಿ.
paywall.unavailable: ಬೆಲೆ ಲಭ್ಯವಿಲ್ಲ
paywall.buy: ಖರೀದಿಸಿ
paywall.restore: ಖರೀದಿ ಮರುಸ್ಥಾಪಿಸಿ
paywall.manage: ಚಂದಾದಾರಿಕೆ ನಿರ್ವಹಿಸಿ
paywall.nothing: ಸಕ್ರಿಯ ಚಂದಾದಾರಿಕೆ ಸಿಗಲಿಲ್ಲ
paywall.pending: ನಿಮ್ಮ ಖರೀದಿ ಅನುಮೋದನೆಗೆ ಕಾಯುತ್ತಿದೆ. ಸ್ಟೋರ್ ಖಚಿತಪಡಿಸಿದ ಕೂಡಲೇ ಪ್ರೀಮಿಯಂ ತೆರೆಯುತ್ತದೆ.
paywall.failed: ಸ್ಟೋರ್‌ನಲ್ಲಿ ಇದನ್ನು ಪೂರ್ಣಗೊಳಿಸಲು ಆಗಲಿಲ್ಲ.
paywall.active: ಪ್ರೀಮಿಯಂ ಸಕ್ರಿಯವಾಗಿದೆ
paywall.privacy: ಗೌಪ್ಯತಾ ನೀತಿ
paywall.terms: ಬಳಕೆಯ ನಿಯಮಗಳು

settings.title: ಸೆಟ್ಟಿಂಗ್‌ಗಳು
settings.routes: ನಿಮ್ಮ ಭಾಷೆಗಳು
settings.routes-note: ಪ್ರತಿ ಭಾಷಾ ಜೋಡಿಯ ಪ್ರಗತಿ ಪ್ರತ್ಯೇಕವಾಗಿ ಉಳಿಯುತ್ತದೆ.
settings.add-route: ಭಾಷೆಗಳನ್ನು ಸೇರಿಸಿ
settings.level: ಆರಂಭದ ಹಂತ
settings.theme: ಥೀಮ್
settings.theme.light: ತಿಳಿ
settings.theme.dark: ಗಾಢ
settings.theme.colourful: ವರ್ಣಮಯ
settings.learning: ಕಲಿಕೆ
settings.speaking: ಮಾತಿನ ಅಭ್ಯಾಸಗಳು
settings.readings: ಪದಗಳ ಮೇಲೆ ಉಚ್ಚಾರಣೆ
settings.typing: ಪುನರಭ್ಯಾಸದಲ್ಲಿ ಚೆನ್ನಾಗಿ ಗೊತ್ತಿರುವ ವಾಕ್ಯಗಳ ಟೈಪಿಂಗ್
settings.listening: ಪುನರಭ್ಯಾಸದಲ್ಲಿ ಆಲಿಸುವ ಅಭ್ಯಾಸಗಳು
settings.tile-speech: ಟ್ಯಾಪ್ ಮಾಡಿದ ಚೀಟಿಯನ್ನು ಓದಿ ಹೇಳುವುದು
settings.rate: ಮಾತಿನ ವೇಗ
settings.slower: ನಿಧಾನ
settings.faster: ವೇಗ
settings.data: ನಿಮ್ಮ ಡೇಟಾ
settings.reset: ಪ್ರಗತಿ ಅಳಿಸಿ
settings.reset-ask: ಈ ಭಾಷೆಗಳ ಪ್ರಗತಿಯನ್ನು ಅಳಿಸಬೇಕೇ?
settings.reset-note: ಇವುಗಳ ಪಾಠಗಳು, ಪುನರಭ್ಯಾಸಗಳು ಮತ್ತು ಪದಗಳು ಅಳಿಸಿಹೋಗುತ್ತವೆ. ಅವನ್ನು ಮರಳಿ ಪಡೆಯಲಾಗದು.

objections.title: ನಿಮ್ಮ ಪ್ರಕಾರ ಸರಿಯಿದ್ದ ಉತ್ತರಗಳು
objections.note: ನೀವು ರಫ್ತು ಮಾಡದಿದ್ದರೆ ಇವು ಈ ಸಾಧನದಲ್ಲೇ ಇರುತ್ತವೆ.
objections.export: ಪಟ್ಟಿ ರಫ್ತು ಮಾಡಿ
objections.clear: ಪಟ್ಟಿ ಅಳಿಸಿ

backup.export: ಬ್ಯಾಕಪ್ ರಫ್ತು ಮಾಡಿ
backup.import: ಬ್ಯಾಕಪ್ ಆಮದು ಮಾಡಿ
backup.anki: Anki ಬಳಕೆಗೆ ವಾಕ್ಯಗಳನ್ನು ರಫ್ತು ಮಾಡಿ
backup.ask: ನಿಮ್ಮ ಪ್ರಗತಿಯ ಬದಲು ಈ ಬ್ಯಾಕಪ್ ಬಳಸಬೇಕೇ?
backup.made: "ಉಳಿಸಿದ ದಿನಾಂಕ: {{date}}"
backup.summary: "ಮುಗಿಸಿದ ಪಾಠಗಳು: {{units}} · ಪುನರಭ್ಯಾಸದ ಅಂಶಗಳು: {{items}}"
backup.warning: ಈ ಸಾಧನದಲ್ಲಿರುವ ಎಲ್ಲಾ ಪ್ರಗತಿಯನ್ನು ಬದಲಿಸಲಾಗುತ್ತದೆ. ಬ್ಯಾಕಪ್‌ನಲ್ಲಿ ಪ್ರೀಮಿಯಂ ಸೇರಿರುವುದಿಲ್ಲ.
backup.confirm: ಬದಲಿಸಿ
backup.done: ಬ್ಯಾಕಪ್ ಆಮದಾಗಿದೆ.
backup.cut-off: ಈ ಬ್ಯಾಕಪ್ ಅಪೂರ್ಣವಾಗಿದೆ ಅಥವಾ ಹಾಳಾಗಿದೆ. ಏನನ್ನೂ ಬದಲಿಸಿಲ್ಲ.
backup.foreign: ಈ ಫೈಲ್ ಈ ಆ್ಯಪ್‌ನ ಬ್ಯಾಕಪ್ ಅಲ್ಲ. ಏನನ್ನೂ ಬದಲಿಸಿಲ್ಲ.
backup.newer: ಈ ಬ್ಯಾಕಪ್ ಹೊಸ ಆವೃತ್ತಿಯದು. ಮೊದಲು ಆ್ಯಪ್ ಅಪ್‌ಡೇಟ್ ಮಾಡಿ. ಏನನ್ನೂ ಬದಲಿಸಿಲ್ಲ.
backup.too-large: ಈ ಫೈಲ್ 20 MB ಮೀರಿದೆ, ಹಾಗಾಗಿ ಇದು ಬ್ಯಾಕಪ್ ಆಗಿರಲಾರದು. ಏನನ್ನೂ ಬದಲಿಸಿಲ್ಲ.
backup.failed: ಫೈಲ್ ತೆರೆಯಲು ಅಥವಾ ಉಳಿಸಲು ಆಗಲಿಲ್ಲ.

about.title: ಕುರಿತು
about.version: ಆವೃತ್ತಿ {{version}}
about.privacy: ಗೌಪ್ಯತೆ
about.privacy-text: ಖಾತೆ, ಜಾಹೀರಾತು ಅಥವಾ ಬಳಕೆಯ ವಿಶ್ಲೇಷಣೆ ಇಲ್ಲ. ನಿಮ್ಮ ಪ್ರಗತಿ ಮತ್ತು ರೆಕಾರ್ಡಿಂಗ್‌ಗಳು ಈ ಸಾಧನದಲ್ಲೇ ಇರುತ್ತವೆ, ಕ್ಲೌಡ್ ಬ್ಯಾಕಪ್‌ಗೆ ಹೋಗುವುದಿಲ್ಲ. ಪ್ರಗತಿಯನ್ನು ವರ್ಗಾಯಿಸಲು ಸೆಟ್ಟಿಂಗ್‌ಗಳಲ್ಲಿ ಬ್ಯಾಕಪ್ ರಫ್ತು ಮಾಡಿ.
about.course: ಕೋರ್ಸ್ ತಯಾರಾದದ್ದು ಹೇಗೆ
about.course-text: ಈ ಕೋರ್ಸನ್ನು ಎಐ ಭಾಷಾ ಮಾಡೆಲ್‌ಗಳು ಬರೆದು ಪರಿಶೀಲಿಸಿವೆ. ಮಾತೃಭಾಷಿಕರು ಯಾರೂ ಪರಿಶೀಲಿಸಿಲ್ಲ, ಹಾಗಾಗಿ ತಪ್ಪುಗಳಿರಬಹುದು.
about.checked: ಪ್ರತಿ ಭಾಷೆಯ ಪರಿಶೀಲನೆ ಎಷ್ಟಾಗಿದೆ
about.reviews: "ಸ್ವತಂತ್ರ ಮಾಡೆಲ್ ಪರಿಶೀಲನೆಗಳು: {{number}}"
about.blind-solve: ಇನ್ನೊಂದು ಮಾಡೆಲ್ ಉತ್ತರಗಳನ್ನು ನೋಡದೆ ಇದರ ಕೆಲವು ಅಭ್ಯಾಸಗಳನ್ನು ಬಿಡಿಸಿದೆ.
about.spelled: ಇದರ ಕಾಗುಣಿತವನ್ನು ನಿಘಂಟಿನಿಂದ ಪರಿಶೀಲಿಸಲಾಗಿದೆ.
about.not-spelled: ಇದರ ಕಾಗುಣಿತವನ್ನು ಪರಿಶೀಲಿಸಲು ನಂಬಲರ್ಹ ನಿಘಂಟು ಸಿಗಲಿಲ್ಲ.
about.least-checked: "ಅತಿ ಕಡಿಮೆ ಪರಿಶೀಲನೆಯಾದ ಭಾಷೆಗಳು: {{languages}}"
about.licences: ಪರವಾನಗಿಗಳು
about.licences-text: ಕೋರ್ಸಿನ ಪಠ್ಯ ಈ ಆ್ಯಪ್‌ನ ಸ್ವಂತದ್ದು. ಆ್ಯಪ್ ರಚಿಸಲು ಈ ಮುಕ್ತ ತಂತ್ರಾಂಶಗಳನ್ನು ಬಳಸಲಾಗಿದೆ.

storage.save-failed: ನಿಮ್ಮ ಪ್ರಗತಿಯನ್ನು ಉಳಿಸಲು ಆಗಲಿಲ್ಲ. ಸ್ವಲ್ಪ ಜಾಗ ಖಾಲಿ ಮಾಡಿ, ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.
storage.blocked: ಈ ಬ್ರೌಸರ್ ಸಂಗ್ರಹಣೆಯನ್ನು ತಡೆಯುತ್ತದೆ, ಹಾಗಾಗಿ ಇದನ್ನು ಮುಚ್ಚಿದಾಗ ನಿಮ್ಮ ಪ್ರಗತಿ ಕಳೆದುಹೋಗುತ್ತದೆ.
storage.damaged: ಉಳಿಸಿದ ಪ್ರಗತಿಯ ಸ್ವಲ್ಪ ಭಾಗ ಹಾಳಾಗಿದೆ
storage.damaged-text: ಸರಿಯಾಗಿರುವ ಭಾಗದೊಂದಿಗೆ ಮುಂದುವರಿಯಬಹುದು, ಅಥವಾ ಹೊಸದಾಗಿ ಆರಂಭಿಸಬಹುದು. ಏನನ್ನೂ ಅಳಿಸಿಲ್ಲ.
storage.keep: ಸರಿಯಿರುವುದನ್ನು ಉಳಿಸಿ
storage.reset-keep-route: ಅಳಿಸಿ, ಆದರೆ ನನ್ನ ಭಾಷೆಗಳು ಇರಲಿ
storage.reset-all: ಎಲ್ಲವನ್ನೂ ಅಳಿಸಿ
storage.newer: ನಿಮ್ಮ ಪ್ರಗತಿಯನ್ನು ಆ್ಯಪ್‌ನ ಹೊಸ ಆವೃತ್ತಿ ಉಳಿಸಿದೆ. ಮುಂದುವರಿಯಲು ಆ್ಯಪ್ ಅಪ್‌ಡೇಟ್ ಮಾಡಿ. ಏನನ್ನೂ ಬದಲಿಸಿಲ್ಲ.

error.title: ಏನೋ ತಪ್ಪಾಗಿದೆ
error.text: ಉಳಿಸಿದ ನಿಮ್ಮ ಪ್ರಗತಿ ಸುರಕ್ಷಿತವಾಗಿದೆ.
error.not-found: ಈ ಪುಟ ಇಲ್ಲ.
error.pack: ಈ ಭಾಷೆಯನ್ನು ಲೋಡ್ ಮಾಡಲು ಆಗಲಿಲ್ಲ.
