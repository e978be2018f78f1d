action.continue: కొనసాగించు
action.back: వెనక్కి
action.close: మూసివేయి
action.cancel: రద్దు
action.retry: మళ్ళీ ప్రయత్నించు
action.skip: దాటవేయి
action.start: ప్రారంభించు
action.listen: వినండి
action.listen-slowly: నెమ్మదిగా వినండి
action.clear-search: శోధనను తొలగించు
action.home: పాఠాలకు తిరిగి వెళ్ళండి
state.loading: లోడ్ అవుతోంది…
state.no-results: ఏమీ దొరకలేదు. మరోలా రాసి చూడండి.

role.subject: కర్త
role.verb: క్రియ
role.object: కర్మ
role.complement: పూరకం
role.time: సమయం
role.place: స్థలం
role.receiver: గ్రహీత
role.topic: విషయం
role.experiencer: సంబంధిత వ్యక్తి
role.manner: ఎలా, ఎందుకు
role.link: సంయోజకం
role.other: ఇతరం

context.by: "మాట్లాడేది: {{who}}"
context.to: "వినేది: {{who}}"
context.about: "ఎవరి గురించి: {{who}}"
context.female: "{{name}} (స్త్రీ)"
context.male: "{{name}} (పు)"
context.a-man: ఒక పురుషుడు
context.a-woman: ఒక మహిళ
context.men: కొందరు పురుషులు
context.women: కొందరు మహిళలు
context.a-group: ఒక బృందం
context.familiar: చనువుగా
context.polite: మర్యాదగా
context.inclusive: “మనం” (వినేవారితో కలిపి)
context.exclusive: “మేము” (వినేవారు కాకుండా)

gloss.here: "{{literal}}, ఇక్కడ: {{sense}}"
why.now.first: ఇక్కడ ఈ భాగం మొదట వచ్చింది.
why.now.last: ఇక్కడ ఈ భాగం చివర వచ్చింది.
why.now.after: ఇక్కడ ఈ భాగం {{phrase}} తర్వాత వచ్చింది.
why.usual.first: ఎక్కువగా ఇది మొదట వస్తుంది.
why.usual.last: ఎక్కువగా ఇది చివర వస్తుంది.
why.usual.after: ఎక్కువగా ఇది {{phrase}} తర్వాత వస్తుంది.

route.title: పదాలను వాక్యాలుగా మార్చండి
route.source: నాకు వచ్చిన భాష
route.target: నేర్చుకునే భాష
route.search: భాషలను వెతకండి
route.same: కొనసాగడానికి రెండు వేర్వేరు భాషలను ఎంచుకోండి.

level.title: ఎక్కడి నుంచి మొదలుపెడతారు?
level.skipping: కింది స్థాయిలను దాటవేసినట్టు గుర్తిస్తాం. వాటిని మీరు ఎప్పుడైనా చేయవచ్చు.
level.start: "{{level}} నుంచి మొదలుపెట్టండి"
level.A1.name: ఆరంభ స్థాయి
level.A1.can: నా గురించి, రోజువారీ జీవితం గురించి చిన్న విషయాలు చెప్పగలను.
level.A2.name: ప్రాథమిక స్థాయి
level.A2.can: గతం గురించి మాట్లాడగలను, ప్రణాళికలు, కారణాలు చెప్పగలను.
level.B1.name: మధ్య స్థాయి
level.B1.can: ఆలోచనలను కలపగలను, షరతులు పెట్టగలను, ఇతరుల మాటలను తిరిగి చెప్పగలను.
level.B2.name: ఎగువ మధ్య స్థాయి
level.B2.can: ఊహలను, పశ్చాత్తాపాన్ని చెప్పగలను, నా వాదన వినిపించగలను.
level.C1.name: ఉన్నత స్థాయి
level.C1.can: నొక్కి చెప్పగలను, ఆచితూచి మాట్లాడగలను, సంప్రదింపులు జరపగలను.
level.C2.name: ప్రావీణ్యం
level.C2.can: వ్యంగ్యంగా, లౌక్యంగా, అధికారిక లేదా సాహిత్య శైలిలో మాట్లాడగలను.

placement.offer: తేల్చుకోలేకపోతే ఐదు వాక్యాలు ప్రయత్నించండి
placement.pass: నాకు తెలియదు
placement.result: "{{level}} నుంచి మొదలుపెడితే మంచిది"
placement.score: "సరైన జవాబులు: {{total}}లో {{right}}"
placement.other: మరో స్థాయిని ఎంచుకోండి

path.power: వాక్య నిర్మాణ శక్తి
path.due: పునశ్చరణ చేయాల్సినవి
path.growing: "నేర్చుకుంటున్న నమూనాలు: {{number}}"
path.level-share: "పట్టు సాధించిన {{level}} నమూనాలు: {{total}}లో {{done}}"
path.resume: కొనసాగించు · దశ {{step}}/{{total}}
path.free-units: మొదటి మూడు A1 పాఠాలు ఉచితం.
path.show-free: వాటిని చూపించు
path.change-route: భాషలను మార్చండి

status.locked: లాక్ అయింది
status.premium: ప్రీమియం
status.available: అందుబాటులో ఉంది
status.in-progress: కొనసాగుతోంది
status.completed: పూర్తయింది
status.skipped: దాటవేశారు

unit.locked: దీన్ని తెరవాలంటే దీనికి ముందున్న పాఠాన్ని పూర్తి చేయండి.
unit.leave: సేవ్ చేసి వెళ్ళండి
unit.progress: పురోగతి
unit.review: పాఠం పునశ్చరణ
unit.complete: పాఠం పూర్తయింది!
unit.level-complete: "{{level}} స్థాయి పూర్తయింది!"
unit.accuracy: కచ్చితత్వం
unit.sentences: వాక్యాలు
unit.words: పదాలు
unit.learned: మీరు సాధన చేసినవి
unit.almost: దాదాపు అయిపోయింది
unit.almost-why: ఈ పాఠం పూర్తి చేయడానికి {{needed}} కావాలి. మరోసారి పునశ్చరణ చేస్తే బాగా గుర్తుంటుంది.
unit.review-again: మళ్ళీ పునశ్చరణ

match.title: పదాలను జతపరచండి
match.right: జత కుదిరింది.
match.wrong: ఈ రెండూ జత కావు.

pattern.title: కొత్త నమూనా
pattern.shape: దీని నిర్మాణం
pattern.example: ఉదాహరణ

build.title: వాక్యాన్ని కూర్చండి
build.answer: మీ జవాబు
build.bank: కార్డులు
build.check: సరిచూడు
build.hint: సూచన
build.hint-step: సూచన {{step}}/3
build.hint-role: "తర్వాత వచ్చేది: {{role}}"
build.hint-placed: తర్వాతి కార్డు {{word}}.
build.hint-done: అన్నీ ఉన్నాయి. మీ జవాబును సరిచూసుకోండి.
build.hint-extra: వాక్యం {{word}} కంటే ముందే ముగుస్తుంది.
build.right: సరిగ్గా చెప్పారు!
build.wrong: కాస్త తప్పింది
build.wrong-at: "{{position}}వ స్థానాన్ని చూడండి."
build.missing: ఇంకా ఏదో మిగిలిపోయింది.
build.tries: "మిగిలిన ప్రయత్నాలు: {{number}}"
build.solution: సరైన జవాబు ఇదిగో
build.placed: "{{word}} చేర్చారు."
build.removed: "{{word}} తీసేశారు."
build.insert: "{{word}} ముందు చేర్చండి"
build.tip: అర్థం చూడటానికి కార్డును నొక్కి పట్టుకోండి. రెండు కార్డుల మధ్య మరొకటి చేర్చడానికి అక్కడ నొక్కండి.
build.object: నా జవాబు సరైనదే
build.objected: నమోదు చేశాం. ఈ జవాబును తప్పుగా లెక్కించం. ఇది సెట్టింగ్‌లలో కనిపిస్తుంది.

type.title: వాక్యాన్ని టైప్ చేయండి
type.by-reading: ఇంగ్లీషు అక్షరాల్లో కూడా టైప్ చేయవచ్చు.
type.show-tiles: కార్డులు చూపించు
type.accents: "అక్షరక్రమం గమనించండి: {{word}}"
type.other-form: "{{typed}} వేరే రూపం. దాని అక్షరాల మీది గుర్తులను చూడండి."
type.other-word: ఈ వాక్యంలో {{typed}} కాకుండా వేరే పదం ఉంది, అందుకే మీ జవాబును లెక్కించలేదు. మళ్ళీ ప్రయత్నించండి లేదా కార్డులు చూడండి.

listen.title: విన్న వాక్యాన్ని కూర్చండి
listen.cannot: ఇప్పుడు వినలేను

find.title: "ఈ భాగాన్ని నొక్కండి: {{role}}"

xray.button: ఎక్స్‌రే
xray.title: వాక్యం ఎక్స్‌రే
xray.meaning: అర్థం
xray.why: ఇక్కడే ఎందుకు
xray.unsaid: తెలుసుకోదగినది
xray.also: ఇవీ సరైనవే
xray.more: మరిన్ని చూపించు
xray.clause.main: ప్రధాన వాక్యం
xray.clause.adverbial: ఉపవాక్యం
xray.clause.relative: విశేషణ ఉపవాక్యం

word.form: నిఘంటు రూపం
word.sentences: ఈ పదం ఉన్న వాక్యాలు

correct.title: తప్పు ఉన్న చోట నొక్కండి
correct.choose: అక్కడ ఏది రావాలో ఎంచుకోండి
correct.not-here: ఆ భాగం సరిగానే ఉంది. మళ్ళీ చూడండి.

story.title: కథ
story.tip: అనువాదం, ఎక్స్‌రే కోసం వాక్యాన్ని నొక్కండి.
story.question: ప్రశ్న {{number}}/{{total}}
story.translate: అనువాదం చూపించు
story.reread: కథను మళ్ళీ చదవండి

speak.title: బిగ్గరగా చెప్పండి
speak.record: రికార్డ్
speak.stop: ఆపు
speak.play: వినిపించు
speak.recording: రికార్డ్ అవుతోంది… 15 సెకన్ల వరకు
speak.private: మీ రికార్డింగ్ ఈ పరికరంలోనే ఉంటుంది. యాప్ నుంచి బయటకు వెళ్ళగానే తొలగిపోతుంది.
speak.reason: మైక్రోఫోన్‌తో వాక్యాన్ని రికార్డ్ చేసి మీరే వినవచ్చు. రికార్డింగ్‌లు మీ పరికరం దాటి ఎక్కడికీ వెళ్ళవు.
speak.denied: మైక్రోఫోన్ ఆఫ్‌లో ఉంది
speak.open-settings: సెట్టింగ్‌లు తెరవండి
speak.browser-steps: బ్రౌజర్ సెట్టింగ్‌లలో ఈ సైట్‌కు మైక్రోఫోన్ అనుమతి ఇచ్చి, మళ్ళీ ప్రయత్నించండి.
speak.failed: రికార్డ్ కాలేదు. మళ్ళీ ప్రయత్నించండి.
speak.no-voice: ఈ పరికరంలో ఈ భాషకు వాయిస్ లేదు. టెక్స్ట్-టు-స్పీచ్ సెట్టింగ్‌లలో దాన్ని చేర్చవచ్చు.

review.title: పునశ్చరణ
review.empty: "ఇప్పుడు ఏమీ లేవు. తర్వాతి పునశ్చరణ: {{time}}"
review.none-yet: పునశ్చరణకు ఇంకా ఏమీ లేవు. పాఠాల్లో నేర్చుకున్నవి ఇక్కడ కనిపిస్తాయి.
review.weakest: పట్టు తక్కువున్న నమూనాలను సాధన చేయండి
review.done: పునశ్చరణ పూర్తయింది!
review.remaining: "ఇంకా మిగిలినవి: {{number}}"
review.more: కొనసాగించు

words.title: పదాలు
words.search: పదాలను వెతకండి
words.empty: మీరు నేర్చుకునే పదాలు ఇక్కడ చేరతాయి.
words.first-unit: మొదటి పాఠం మొదలుపెట్టండి
words.strength: పట్టు {{box}}/5
words.due-now: ఇప్పుడు చేయాలి
words.due: "తర్వాతి పునశ్చరణ: {{date}}"

patterns.title: నమూనాలు
patterns.search: నమూనాలను వెతకండి
patterns.practice: సాధన చేయండి
patterns.mastered: పట్టు వచ్చింది
patterns.growing: సాధనలో ఉంది
patterns.new: మొదలుపెట్టలేదు

progress.title: పురోగతి
progress.power-how: ఒక నమూనాలోని ఐదు వాక్యాలనూ కొన్ని రోజుల పాటు గుర్తు తెచ్చుకోగలిగితే దానిపై పట్టు వచ్చినట్టే. పై స్థాయిలు ఎక్కువ శక్తినిస్తాయి.
progress.mastered: పట్టు సాధించిన నమూనాలు
progress.units: పూర్తయిన పాఠాలు
progress.of: "{{total}}లో {{done}}"
progress.days: గత 30 రోజులు
progress.streak_one: వరుసగా {{count}} రోజు
progress.streak_other: వరుసగా {{count}} రోజులు
progress.studied: "సాధన చేసిన రోజులు: {{number}}"

paywall.title: పూర్తి కోర్సును పొందండి
paywall.levels: A1 నుంచి C2 వరకు అన్ని పాఠాలు
paywall.routes: ఏ భాష నుంచైనా ఏ భాషైనా
paywall.offline: ఆఫ్‌లైన్‌లో, ప్రకటనలు, ఖాతా లేకుండా
paywall.plan: ప్రీమియం, వార్షికం
paywall.price: ఏడాదికి {{price}}
paywall.trial_one: "{{count}} రోజు ఉచితం, తర్వాత ఏడాదికి {{price}}."
paywall.trial_other: "{{count}} రోజులు ఉచితం, తర్వాత ఏడాదికి {{price}}."
paywall.renewal: మీరు రద్దు చేసే వరకు సబ్‌స్క్రిప్షన్ ప్రతి ఏడాదీ రెన్యూ అవుతుంది. ఛార్జీ పడకూడదంటే, ఏడాది లేదా ట్రయల్ ముగియడానికి కనీసం 24 గంటల ముందు మీ స్టోర్ ఖాతాలో రద్దు చేయండి.
paywall.unavailable: ధర అందుబాటులో లేదు
paywall.buy: కొనండి
paywall.restore: కొనుగోలును పునరుద్ధరించండి
paywall.manage: సబ్‌స్క్రిప్షన్ నిర్వహణ
paywall.nothing: అమలులో ఉన్న సబ్‌స్క్రిప్షన్ లేదు
paywall.pending: మీ కొనుగోలుకు ఆమోదం రావాల్సి ఉంది. స్టోర్ నిర్ధారించగానే ప్రీమియం మొదలవుతుంది.
paywall.failed: స్టోర్ దీన్ని పూర్తి చేయలేకపోయింది.
paywall.active: ప్రీమియం అమలులో ఉంది
paywall.privacy: గోప్యతా విధానం
paywall.terms: వినియోగ నిబంధనలు

settings.title: సెట్టింగ్‌లు
settings.routes: మీ భాషలు
settings.routes-note: ప్రతి భాషల జతకు పురోగతి విడిగా ఉంటుంది.
settings.add-route: భాషలను చేర్చండి
settings.level: మొదలుపెట్టే స్థాయి
settings.theme: థీమ్
settings.theme.light: లైట్
settings.theme.dark: డార్క్
settings.theme.colourful: రంగులు
settings.learning: అభ్యాసం
settings.speaking: మాట్లాడే అభ్యాసాలు
settings.readings: పదాల పైన ఉచ్చారణ
settings.typing: పునశ్చరణలో బాగా తెలిసిన వాక్యాలను టైప్ చేయడం
settings.listening: పునశ్చరణలో వినే అభ్యాసాలు
settings.tile-speech: కార్డును నొక్కినప్పుడు పలకడం
settings.rate: మాట వేగం
settings.slower: నెమ్మదిగా
settings.faster: వేగంగా
settings.data: మీ డేటా
settings.reset: పురోగతిని రీసెట్ చేయండి
settings.reset-ask: ఈ భాషల పురోగతిని రీసెట్ చేయాలా?
settings.reset-note: వీటి పాఠాలు, పునశ్చరణలు, పదాలు తొలగిపోతాయి. వాటిని తిరిగి పొందలేరు.

objections.title: సరైనవని మీరు భావించిన జవాబులు
objections.note: మీరు ఎగుమతి చేస్తే తప్ప ఇవి ఈ పరికరంలోనే ఉంటాయి.
objections.export: జాబితాను ఎగుమతి చేయండి
objections.clear: జాబితాను తొలగించండి

backup.export: బ్యాకప్ ఎగుమతి చేయండి
backup.import: బ్యాకప్ దిగుమతి చేయండి
backup.anki: Anki కోసం వాక్యాలను ఎగుమతి చేయండి
backup.ask: మీ పురోగతిని ఈ బ్యాకప్‌తో భర్తీ చేయాలా?
backup.made: "సేవ్ చేసిన తేదీ: {{date}}"
backup.summary: "పూర్తయిన పాఠాలు: {{units}} · పునశ్చరణ అంశాలు: {{items}}"
backup.warning: ఈ పరికరంలోని పురోగతి అంతా భర్తీ అవుతుంది. బ్యాకప్‌లో ప్రీమియం ఉండదు.
backup.confirm: భర్తీ చేయి
backup.done: బ్యాకప్ దిగుమతి అయింది.
backup.cut-off: ఈ బ్యాకప్ అసంపూర్తిగా ఉంది లేదా పాడైంది. ఏమీ మార్చలేదు.
backup.foreign: ఈ ఫైల్ ఈ యాప్ బ్యాకప్ కాదు. ఏమీ మార్చలేదు.
backup.newer: ఈ బ్యాకప్ కొత్త వెర్షన్‌కు చెందినది. ముందు యాప్‌ను అప్‌డేట్ చేయండి. ఏమీ మార్చలేదు.
backup.too-large: ఈ ఫైల్ 20 MB కంటే పెద్దది, కాబట్టి బ్యాకప్ అయి ఉండదు. ఏమీ మార్చలేదు.
backup.failed: ఫైల్‌ను తెరవడం లేదా సేవ్ చేయడం కుదరలేదు.

about.title: పరిచయం
about.version: వెర్షన్ {{version}}
about.privacy: గోప్యత
about.privacy-text: ఖాతా, ప్రకటనలు, వినియోగ విశ్లేషణ ఏవీ లేవు. మీ పురోగతి, రికార్డింగ్‌లు ఈ పరికరంలోనే ఉంటాయి, క్లౌడ్ బ్యాకప్‌లలోకి వెళ్ళవు. పురోగతిని తరలించాలంటే సెట్టింగ్‌లలో బ్యాకప్ ఎగుమతి చేయండి.
about.course: ఈ కోర్సు ఎలా తయారైంది
about.course-text: ఈ కోర్సును కృత్రిమ మేధ భాషా మోడళ్ళు రాసి, సమీక్షించాయి. ఆయా భాషలు మాతృభాషగా ఉన్నవారెవరూ సమీక్షించలేదు కాబట్టి తప్పులు ఉండవచ్చు.
about.checked: ఏ భాషను ఎంతవరకు సరిచూశారు
about.reviews: "స్వతంత్ర మోడల్ సమీక్షలు: {{number}}"
about.blind-solve: మరో మోడల్ జవాబులు చూడకుండా ఇందులోని కొన్ని అభ్యాసాలు చేసింది.
about.spelled: దీని అక్షరక్రమాన్ని నిఘంటువుతో సరిచూశారు.
about.not-spelled: దీని అక్షరక్రమాన్ని సరిచూడటానికి నమ్మదగిన నిఘంటువు దొరకలేదు.
about.least-checked: "అతి తక్కువగా సరిచూసిన భాషలు: {{languages}}"
about.licences: లైసెన్సులు
about.licences-text: కోర్సులోని పాఠ్యం ఈ యాప్ సొంతం. యాప్ తయారీలో ఈ ఓపెన్ సోర్స్ ప్రాజెక్టులను వాడాం.

storage.save-failed: మీ పురోగతి సేవ్ కాలేదు. కొంత స్థలం ఖాళీ చేసి, మళ్ళీ ప్రయత్నించండి.
storage.blocked: ఈ బ్రౌజర్ నిల్వను అనుమతించడం లేదు. దీన్ని మూసేస్తే మీ పురోగతి పోతుంది.
storage.damaged: సేవ్ చేసిన పురోగతిలో కొంత పాడైంది
storage.damaged-text: ఇంకా బాగున్న దానితో కొనసాగవచ్చు లేదా మళ్ళీ మొదలుపెట్టవచ్చు. ఏమీ తొలగించలేదు.
storage.keep: బాగున్నదాన్ని ఉంచండి
storage.reset-keep-route: భాషలను ఉంచి రీసెట్ చేయండి
storage.reset-all: అన్నీ రీసెట్ చేయండి
storage.newer: మీ పురోగతి యాప్ కొత్త వెర్షన్‌లో సేవ్ అయింది. కొనసాగడానికి యాప్‌ను అప్‌డేట్ చేయండి. ఏమీ మార్చలేదు.

error.title: ఏదో పొరపాటు జరిగింది
error.text: మీరు సేవ్ చేసిన పురోగతి భద్రంగా ఉంది.
error.not-found: ఈ పేజీ లేదు.
error.pack: ఈ భాష లోడ్ కాలేదు.
