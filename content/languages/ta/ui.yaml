action.continue: தொடர்க
action.back: பின்செல்
action.close: மூடு
action.cancel: ரத்துசெய்
action.retry: மீண்டும் முயல்க
action.skip: தவிர்
action.start: தொடங்கு
action.listen: கேள்
action.listen-slowly: மெதுவாகக் கேள்
action.clear-search: தேடலை அழி
action.home: பாதைக்குத் திரும்பு
state.loading: ஏற்றுகிறது…
state.no-results: எதுவும் கிடைக்கவில்லை. வேறு விதமாக எழுதிப் பாருங்கள்.

role.subject: எழுவாய்
role.verb: வினை
role.object: செயப்படுபொருள்
role.complement: நிரப்பி
role.time: காலம்
role.place: இடம்
role.receiver: பெறுபவர்
role.topic: பேசுபொருள்
role.experiencer: தொடர்புடையவர்
role.manner: எப்படி, ஏன்
role.link: இணைப்பு
role.other: பிற

context.by: "பேசுபவர்: {{who}}"
context.to: "கேட்பவர்: {{who}}"
context.about: "{{who}} பற்றி"
context.female: "{{name}} (பெண்)"
context.male: "{{name}} (ஆண்)"
context.a-man: ஓர் ஆண்
context.a-woman: ஒரு பெண்
context.men: சில ஆண்கள்
context.women: சில பெண்கள்
context.a-group: ஒரு குழு
context.familiar: நெருக்கமாக
context.polite: மரியாதையாக
context.inclusive: “நாம்” (கேட்பவர் உட்பட)
context.exclusive: “நாங்கள்” (கேட்பவர் நீங்கலாக)

gloss.here: "{{literal}}, இங்கே: {{sense}}"
why.now.first: இங்கே இந்தப் பகுதி முதலில் வருகிறது.
why.now.last: இங்கே இந்தப் பகுதி கடைசியில் வருகிறது.
why.now.after: இங்கே இந்தப் பகுதி {{phrase}} என்பதற்குப் பின் வருகிறது.
why.usual.first: பெரும்பாலும் இது முதலில் வரும்.
why.usual.last: பெரும்பாலும் இது கடைசியில் வரும்.
why.usual.after: பெரும்பாலும் இது {{phrase}} என்பதற்குப் பின் வரும்.

route.title: சொற்களை வாக்கியங்களாக்குங்கள்
route.source: நான் பேசும் மொழி
route.target: நான் கற்கும் மொழி
route.search: மொழிகளைத் தேடுக
route.same: தொடர, இரண்டு வெவ்வேறு மொழிகளைத் தேர்ந்தெடுங்கள்.

level.title: எங்கிருந்து தொடங்க விரும்புகிறீர்கள்?
level.skipping: முந்தைய நிலைகள் தவிர்க்கப்பட்டதாகக் குறிக்கப்படும். அவற்றையும் நீங்கள் பயிலலாம்.
level.start: "{{level}} நிலையில் தொடங்கு"
level.A1.name: தொடக்கநிலை
level.A1.can: என்னைப் பற்றியும் அன்றாட வாழ்க்கையைப் பற்றியும் எளிமையாகச் சொல்ல முடியும்.
level.A2.name: அடிப்படைநிலை
level.A2.can: நடந்ததைப் பற்றிப் பேசவும், திட்டமிடவும், காரணம் சொல்லவும் முடியும்.
level.B1.name: இடைநிலை
level.B1.can: கருத்துகளை இணைக்கவும், நிபந்தனை விதிக்கவும், பிறர் சொன்னதைத் தெரிவிக்கவும் முடியும்.
level.B2.name: மேல் இடைநிலை
level.B2.can: கற்பனையையும் வருத்தத்தையும் வெளிப்படுத்தவும், வாதிடவும் முடியும்.
level.C1.name: உயர்நிலை
level.C1.can: கருத்தை வலியுறுத்தவும், நுட்பமாக வரையறுக்கவும், பேரம் பேசவும் முடியும்.
level.C2.name: புலமை
level.C2.can: வஞ்சப்புகழ்ச்சி, நயமான பேச்சு, முறையான நடை, இலக்கிய நடை ஆகியவற்றைக் கையாள முடியும்.

placement.offer: தெரியவில்லையா? ஐந்து வாக்கியங்களை முயலுங்கள்
placement.pass: தெரியவில்லை
placement.result: "{{level}} நிலையில் தொடங்கப் பரிந்துரைக்கிறோம்"
placement.score: "சரியான விடைகள்: {{right}} / {{total}}"
placement.other: வேறு நிலையைத் தேர்ந்தெடு

path.power: வாக்கியம் அமைக்கும் திறன்
path.due: திருப்புதலுக்கு உள்ளவை
path.growing: "பயிற்சியில் உள்ள அமைப்புகள்: {{number}}"
path.level-share: "தேர்ச்சி பெற்ற {{level}} அமைப்புகள்: {{done}} / {{total}}"
path.resume: தொடர்க · படி {{step}} / {{total}}
path.free-units: A1 நிலையின் முதல் மூன்று பாடங்கள் இலவசம்.
path.show-free: அவற்றைக் காட்டு
path.change-route: மொழிகளை மாற்று

status.locked: பூட்டப்பட்டது
status.premium: பிரீமியம்
status.available: தொடங்கலாம்
status.in-progress: நடப்பில்
status.completed: முடிந்தது
status.skipped: தவிர்க்கப்பட்டது

unit.locked: இதைத் திறக்க முந்தைய பாடத்தை முடியுங்கள்.
unit.leave: சேமித்து வெளியேறு
unit.progress: முன்னேற்றம்
unit.review: பாடத் திருப்புதல்
unit.complete: பாடம் முடிந்தது!
unit.level-complete: "{{level}} நிலை முடிந்தது!"
unit.accuracy: துல்லியம்
unit.sentences: வாக்கியங்கள்
unit.words: சொற்கள்
unit.learned: நீங்கள் பயின்றவை
unit.almost: இன்னும் கொஞ்சம்தான்
unit.almost-why: இந்தப் பாடத்தை முடிக்க {{needed}} தேவை. இன்னொரு முறை திருப்பிப் பார்த்தால் மனதில் பதியும்.
unit.review-again: மீண்டும் பயில்க

match.title: சொற்களைப் பொருத்துங்கள்
match.right: பொருந்துகிறது.
match.wrong: இவை இரண்டும் பொருந்தவில்லை.

pattern.title: புதிய அமைப்பு
pattern.shape: அமைக்கும் முறை
pattern.example: எடுத்துக்காட்டு

build.title: வாக்கியத்தை அமையுங்கள்
build.answer: உங்கள் விடை
build.bank: சொல் அட்டைகள்
build.check: சரிபார்
build.hint: குறிப்பு
build.hint-step: குறிப்பு {{step}} / 3
build.hint-role: "அடுத்து வருவது: {{role}}"
build.hint-placed: அடுத்த அட்டை {{word}}.
build.hint-done: எதுவும் விடுபடவில்லை. விடையைச் சரிபாருங்கள்.
build.hint-extra: "{{word}} என்பதற்கு முன்பே வாக்கியம் முடிகிறது."
build.right: சரி!
build.wrong: சரியாக வரவில்லை
build.wrong-at: "{{position}}-ஆம் இடத்தைப் பாருங்கள்."
build.missing: இன்னும் ஏதோ விடுபட்டிருக்கிறது.
build.tries: "மீதமுள்ள வாய்ப்புகள்: {{number}}"
build.solution: இதோ சரியான விடை
build.placed: "{{word}} வைக்கப்பட்டது."
build.removed: "{{word}} நீக்கப்பட்டது."
build.insert: "{{word}} என்பதற்கு முன் சேர்"
build.tip: பொருளைப் பார்க்க அட்டையை அழுத்திப் பிடியுங்கள். இடையில் ஒன்றைச் சேர்க்க இரண்டு அட்டைகளுக்கு நடுவே தட்டுங்கள்.
build.object: என் விடை சரிதான்
build.objected: குறித்துக்கொண்டோம். இந்த விடை தவறாகக் கணக்கிடப்படாது. இதை அமைவுகளில் பார்க்கலாம்.

type.title: வாக்கியத்தைத் தட்டச்சு செய்யுங்கள்
type.by-reading: லத்தீன் எழுத்துகளிலும் தட்டச்சு செய்யலாம்.
type.show-tiles: அட்டைகளைக் காட்டு
type.accents: "எழுத்துகளைக் கவனியுங்கள்: {{word}}"
type.other-form: "{{typed}} வேறொரு வடிவம். அதன் எழுத்துகளில் உள்ள குறிகளைப் பாருங்கள்."
type.other-word: இந்த வாக்கியத்தில் {{typed}} என்பதற்குப் பதிலாக வேறு சொல் வருவதால் உங்கள் விடை மதிப்பிடப்படவில்லை. மீண்டும் முயலுங்கள் அல்லது அட்டைகளைப் பாருங்கள்.

listen.title: கேட்பதை அமையுங்கள்
listen.cannot: இப்போது கேட்க முடியாது

find.title: "இந்தப் பகுதியைத் தட்டுங்கள்: {{role}}"

xray.button: எக்ஸ்ரே
xray.title: வாக்கிய எக்ஸ்ரே
xray.meaning: பொருள்
xray.why: ஏன் இங்கே
xray.unsaid: தெரிந்துகொள்ளுங்கள்
xray.also: இதுவும் சரி
xray.more: மேலும் காட்டு
xray.clause.main: முதன்மை வாக்கியம்
xray.clause.adverbial: துணை வாக்கியம்
xray.clause.relative: விவரிக்கும் தொடர்

word.form: அகராதி வடிவம்
word.sentences: இந்தச் சொல் வரும் வாக்கியங்கள்

correct.title: பிழையைத் தட்டுங்கள்
correct.choose: அங்கே வர வேண்டியதைத் தேர்ந்தெடுங்கள்
correct.not-here: அந்தப் பகுதி சரிதான். மீண்டும் பாருங்கள்.

story.title: கதை
story.tip: மொழிபெயர்ப்பையும் எக்ஸ்ரேயையும் பார்க்க வாக்கியத்தைத் தட்டுங்கள்.
story.question: கேள்வி {{number}} / {{total}}
story.translate: மொழிபெயர்ப்பைக் காட்டு
story.reread: கதையை மீண்டும் படி

speak.title: உரக்கச் சொல்லுங்கள்
speak.record: பதிவுசெய்
speak.stop: நிறுத்து
speak.play: இயக்கு
speak.recording: பதிவாகிறது… 15 வினாடிகள் வரை
speak.private: உங்கள் குரல்பதிவு இந்தச் சாதனத்திலேயே இருக்கும். செயலியை விட்டு வெளியேறியதும் அழிக்கப்படும்.
speak.reason: வாக்கியத்தைப் பதிவுசெய்து உங்கள் குரலைக் கேட்க மைக்ரோஃபோன் உதவுகிறது. பதிவுகள் உங்கள் சாதனத்தை விட்டு வெளியே போகாது.
speak.denied: மைக்ரோஃபோன் முடக்கப்பட்டுள்ளது
speak.open-settings: அமைவுகளைத் திற
speak.browser-steps: உலாவியின் அமைவுகளில் இந்தத் தளத்துக்கு மைக்ரோஃபோனை அனுமதித்து, மீண்டும் முயலுங்கள்.
speak.failed: பதிவுசெய்ய முடியவில்லை. மீண்டும் முயலுங்கள்.
speak.no-voice: இந்தச் சாதனத்தில் இந்த மொழிக்கான குரல் இல்லை. உரையைப் பேச்சாக்கும் அமைவுகளில் அதைச் சேர்க்கலாம்.

review.title: திருப்புதல்
review.empty: "இப்போது எதுவும் இல்லை. அடுத்த திருப்புதல்: {{time}}"
review.none-yet: திருப்பிப் பார்க்க இன்னும் எதுவும் இல்லை. பாடங்களில் கற்பவை இங்கே மீண்டும் வரும்.
review.weakest: தடுமாறும் அமைப்புகளைப் பயில்க
review.done: திருப்புதல் முடிந்தது!
review.remaining: "மீதமுள்ளவை: {{number}}"
review.more: தொடர்க

words.title: சொற்கள்
words.search: சொற்களைத் தேடுக
words.empty: நீங்கள் கற்கும் சொற்கள் இங்கே சேரும்.
words.first-unit: முதல் பாடத்தைத் தொடங்கு
words.strength: வலிமை {{box}} / 5
words.due-now: இப்போது பயில வேண்டும்
words.due: "அடுத்த திருப்புதல்: {{date}}"

patterns.title: வாக்கிய அமைப்புகள்
patterns.search: அமைப்புகளைத் தேடுக
patterns.practice: இதைப் பயில்க
patterns.mastered: தேர்ச்சி
patterns.growing: பயிற்சியில்
patterns.new: தொடங்கவில்லை

progress.title: முன்னேற்றம்
progress.power-how: ஓர் அமைப்பின் ஐந்து வாக்கியங்களையும் பல நாட்களில் நினைவுகூர்ந்தால் அதில் தேர்ச்சி பெறுவீர்கள். உயர்ந்த நிலைகள் அதிகத் திறனைச் சேர்க்கும்.
progress.mastered: தேர்ச்சி பெற்ற அமைப்புகள்
progress.units: முடித்த பாடங்கள்
progress.of: "{{done}} / {{total}}"
progress.days: கடந்த 30 நாட்கள்
progress.streak_one: தொடர்ந்து {{count}} நாள்
progress.streak_other: தொடர்ந்து {{count}} நாட்கள்
progress.studied: "பயின்ற நாட்கள்: {{number}}"

paywall.title: எல்லாப் பாடங்களையும் திறங்கள்
paywall.levels: A1 முதல் C2 வரை எல்லாப் பாடங்களும்
paywall.routes: எந்த மொழியிலிருந்தும் எந்த மொழியும்
paywall.offline: இணையமோ கணக்கோ தேவையில்லை, விளம்பரமும் இல்லை
paywall.plan: பிரீமியம், ஆண்டுச் சந்தா
paywall.price: ஆண்டுக்கு {{price}}
paywall.trial_one: "{{count}} நாள் இலவசம், பிறகு ஆண்டுக்கு {{price}}."
paywall.trial_other: "{{count}} நாட்கள் இலவசம், பிறகு ஆண்டுக்கு {{price}}."
paywall.renewal: நீங்கள் ரத்துசெய்யும் வரை சந்தா ஆண்டுதோறும் புதுப்பிக்கப்படும். கட்டணத்தைத் தவிர்க்க, ஆண்டோ இலவசக் காலமோ முடிவதற்குக் குறைந்தது 24 மணி நேரம் முன்பு உங்கள் ஸ்டோர் கணக்கில் ரத்துசெய்யுங்கள்.
paywall.unavailable: விலை கிடைக்கவில்லை
paywall.buy: வாங்கு
paywall.restore: வாங்கியதை மீட்டெடு
paywall.manage: சந்தாவை நிர்வகி
paywall.nothing: செயலில் உள்ள சந்தா எதுவும் இல்லை
paywall.pending: நீங்கள் வாங்கியது ஒப்புதலுக்குக் காத்திருக்கிறது. ஸ்டோர் உறுதிசெய்தவுடன் பிரீமியம் திறக்கும்.
paywall.failed: ஸ்டோரால் அதை முடிக்க முடியவில்லை.
paywall.active: பிரீமியம் செயலில் உள்ளது
paywall.privacy: தனியுரிமைக் கொள்கை
paywall.terms: பயன்பாட்டு விதிமுறைகள்

settings.title: அமைவுகள்
settings.routes: உங்கள் மொழிகள்
settings.routes-note: ஒவ்வொரு மொழி இணையின் முன்னேற்றமும் தனியாகச் சேமிக்கப்படும்.
settings.add-route: மொழிகளைச் சேர்
settings.level: தொடங்கும் நிலை
settings.theme: தோற்றம்
settings.theme.light: வெளிர்
settings.theme.dark: இருள்
settings.theme.colourful: வண்ணம்
settings.learning: கற்றல்
settings.speaking: பேச்சுப் பயிற்சிகள்
settings.readings: சொற்களுக்கு மேல் உச்சரிப்பு
settings.typing: திருப்புதலில் நன்கு தெரிந்த வாக்கியங்களைத் தட்டச்சு செய்தல்
settings.listening: திருப்புதலில் கேட்டல் பயிற்சிகள்
settings.tile-speech: அட்டையைத் தட்டினால் உச்சரித்தல்
settings.rate: பேச்சு வேகம்
settings.slower: மெதுவாக
settings.faster: வேகமாக
settings.data: உங்கள் தரவு
settings.reset: முன்னேற்றத்தை அழி
settings.reset-ask: இந்த மொழிகளுக்கான முன்னேற்றத்தை அழிக்கவா?
settings.reset-note: அவற்றின் பாடங்களும் திருப்புதல்களும் சொற்களும் அழிக்கப்படும். மீண்டும் பெற முடியாது.

objections.title: சரி என்று நீங்கள் கருதும் விடைகள்
objections.note: நீங்கள் ஏற்றுமதி செய்யாதவரை இவை இந்தச் சாதனத்திலேயே இருக்கும்.
objections.export: பட்டியலை ஏற்றுமதி செய்
objections.clear: பட்டியலை அழி

backup.export: காப்புப்பிரதியை ஏற்றுமதி செய்
backup.import: காப்புப்பிரதியை இறக்குமதி செய்
backup.anki: Anki செயலிக்கு வாக்கியங்களை ஏற்றுமதி செய்
backup.ask: உங்கள் முன்னேற்றத்துக்குப் பதிலாக இந்தக் காப்புப்பிரதியை வைக்கவா?
backup.made: "சேமித்த நாள்: {{date}}"
backup.summary: "முடித்த பாடங்கள்: {{units}} · திருப்புதலில் உள்ளவை: {{items}}"
backup.warning: இந்தச் சாதனத்தில் உள்ள முன்னேற்றம் முழுவதும் மாற்றப்படும். காப்புப்பிரதியில் பிரீமியம் அடங்காது.
backup.confirm: மாற்று
backup.done: காப்புப்பிரதி இறக்குமதியானது.
backup.cut-off: இந்தக் காப்புப்பிரதி முழுமையாக இல்லை அல்லது சேதமடைந்துள்ளது. எதுவும் மாற்றப்படவில்லை.
backup.foreign: இந்தக் கோப்பு இந்தச் செயலியின் காப்புப்பிரதி அல்ல. எதுவும் மாற்றப்படவில்லை.
backup.newer: இது புதிய பதிப்பின் காப்புப்பிரதி. முதலில் செயலியைப் புதுப்பியுங்கள். எதுவும் மாற்றப்படவில்லை.
backup.too-large: இந்தக் கோப்பு 20 MB அளவைவிடப் பெரியது; எனவே காப்புப்பிரதியாக இருக்க முடியாது. எதுவும் மாற்றப்படவில்லை.
backup.failed: கோப்பைத் திறக்கவோ சேமிக்கவோ முடியவில்லை.

about.title: செயலி பற்றி
about.version: பதிப்பு {{version}}
about.privacy: தனியுரிமை
about.privacy-text: கணக்கோ விளம்பரமோ பயன்பாட்டுக் கண்காணிப்போ இல்லை. உங்கள் முன்னேற்றமும் குரல்பதிவுகளும் இந்தச் சாதனத்திலேயே இருக்கும்; கிளவுட் காப்புப்பிரதிகளில் சேராது. முன்னேற்றத்தை வேறு சாதனத்துக்கு மாற்ற, அமைவுகளில் காப்புப்பிரதியை ஏற்றுமதி செய்யுங்கள்.
about.course: பாடங்கள் உருவான விதம்
about.course-text: இந்தப் பாடங்களைச் செயற்கை நுண்ணறிவு மொழி மாதிரிகள் எழுதிச் சரிபார்த்தன. தாய்மொழியாகப் பேசுபவர் யாரும் சரிபார்க்கவில்லை; எனவே பிழைகள் இருக்கலாம்.
about.checked: ஒவ்வொரு மொழியும் சரிபார்க்கப்பட்ட அளவு
about.reviews: "மொழி மாதிரிகள் தனித்தனியாகச் செய்த சரிபார்ப்புகள்: {{number}}"
about.blind-solve: இன்னொரு மொழி மாதிரி, விடைகளைப் பார்க்காமல் இதன் சில பயிற்சிகளைச் செய்தது.
about.spelled: அகராதியைக் கொண்டு எழுத்துப்பிழைகள் சரிபார்க்கப்பட்டன.
about.not-spelled: எழுத்துப்பிழைகளைச் சரிபார்க்க நம்பகமான அகராதி கிடைக்கவில்லை.
about.least-checked: "மிகக் குறைவாகச் சரிபார்க்கப்பட்ட மொழிகள்: {{languages}}"
about.licences: உரிமங்கள்
about.licences-text: பாட உரை இந்தச் செயலிக்கே உரியது. இந்தத் திறந்த மூலப் படைப்புகளைக் கொண்டு செயலி உருவாக்கப்பட்டது.

storage.save-failed: உங்கள் முன்னேற்றத்தைச் சேமிக்க முடியவில்லை. கொஞ்சம் இடத்தைக் காலிசெய்து மீண்டும் முயலுங்கள்.
storage.blocked: இந்த உலாவி சேமிப்பைத் தடுக்கிறது. அதை மூடினால் உங்கள் முன்னேற்றம் அழிந்துவிடும்.
storage.damaged: சேமித்த முன்னேற்றத்தில் ஒரு பகுதி சேதமடைந்துள்ளது
storage.damaged-text: படிக்க முடிந்தவற்றோடு தொடரலாம் அல்லது முதலிலிருந்து தொடங்கலாம். எதுவும் அழிக்கப்படவில்லை.
storage.keep: படிக்க முடிந்ததை வைத்திரு
storage.reset-keep-route: மொழிகளைத் தவிர மற்றதை அழி
storage.reset-all: அனைத்தையும் அழி
storage.newer: உங்கள் முன்னேற்றம் செயலியின் புதிய பதிப்பில் சேமிக்கப்பட்டது. தொடர, செயலியைப் புதுப்பியுங்கள். எதுவும் மாற்றப்படவில்லை.

error.title: ஏதோ தவறாகிவிட்டது
error.text: சேமித்த முன்னேற்றம் பாதுகாப்பாக உள்ளது.
error.not-found: இப்படி ஒரு பக்கம் இல்லை.
error.pack: இந்த மொழியை ஏற்ற முடியவில்லை.
