action.continue: पुढे
action.back: मागे
action.close: बंद करा
action.cancel: रद्द करा
action.retry: पुन्हा करा
action.skip: वगळा
action.start: सुरू करा
action.listen: ऐका
action.listen-slowly: सावकाश ऐका
action.clear-search: शोध पुसा
action.home: अभ्यासक्रमाकडे परत
state.loading: लोड होत आहे…
state.no-results: काहीही सापडले नाही. शब्द वेगळ्या प्रकारे लिहून पाहा.

role.subject: कर्ता
role.verb: क्रियापद
role.object: कर्म
role.complement: पूरक
role.time: वेळ
role.place: ठिकाण
role.receiver: प्राप्तकर्ता
role.topic: विषय
role.experiencer: संबंधित व्यक्ती
role.manner: कसे किंवा का
role.link: दुवा
role.other: इतर

context.by: "वक्ता: {{who}}"
context.to: "श्रोता: {{who}}"
context.about: "कोणाबद्दल: {{who}}"
context.female: "{{name}} (स्त्री)"
context.male: "{{name}} (पुरुष)"
context.a-man: एक पुरुष
context.a-woman: एक स्त्री
context.men: काही पुरुष
context.women: काही स्त्रिया
context.a-group: एक गट
context.familiar: अनौपचारिक
context.polite: आदरार्थी
context.inclusive: “आपण” (ऐकणाऱ्यासह)
context.exclusive: “आम्ही” (ऐकणारा वगळून)

gloss.here: "{{literal}}, येथे: {{sense}}"
why.now.first: येथे हा भाग सुरुवातीला आला आहे.
why.now.last: येथे हा भाग शेवटी आला आहे.
why.now.after: येथे हा भाग {{phrase}} नंतर आला आहे.
why.usual.first: सहसा तो सुरुवातीला येतो.
why.usual.last: सहसा तो शेवटी येतो.
why.usual.after: सहसा तो {{phrase}} नंतर येतो.

route.title: शब्दांची वाक्ये बनवा
route.source: माझी भाषा
route.target: शिकायची भाषा
route.search: भाषा शोधा
route.same: पुढे जाण्यासाठी दोन वेगवेगळ्या भाषा निवडा.

level.title: कुठून सुरुवात करायची?
level.skipping: आधीचे स्तर वगळलेले दिसतील. तरीही तुम्ही ते सोडवू शकता.
level.start: "{{level}} पासून सुरू करा"
level.A1.name: सुरुवात
level.A1.can: मला स्वतःबद्दल आणि रोजच्या जीवनाबद्दल साध्या गोष्टी सांगता येतात.
level.A2.name: प्राथमिक
level.A2.can: मला घडून गेलेल्या गोष्टी सांगता येतात, बेत आखता येतात आणि कारणे देता येतात.
level.B1.name: मध्यम
level.B1.can: मला विचार जोडता येतात, अटी घालता येतात आणि इतरांचे म्हणणे सांगता येते.
level.B2.name: उच्च मध्यम
level.B2.can: मला कल्पना, खंत आणि स्वतःची बाजू मांडता येते.
level.C1.name: प्रगत
level.C1.can: मला मुद्द्यावर भर देता येतो, जपून विधान करता येते आणि वाटाघाटी करता येतात.
level.C2.name: प्रभुत्व
level.C2.can: मला उपरोध, चातुर्य आणि औपचारिक किंवा साहित्यिक शैली वापरता येते.

placement.offer: खात्री नाही? पाच वाक्ये सोडवून पाहा
placement.pass: माहीत नाही
placement.result: "{{level}} पासून सुरुवात करणे योग्य ठरेल"
placement.score: "बरोबर उत्तरे: {{total}} पैकी {{right}}"
placement.other: दुसरा स्तर निवडा

path.power: वाक्यरचनेची ताकद
path.due: उजळणीसाठी बाकी
path.growing: "सराव चालू असलेल्या रचना: {{number}}"
path.level-share: "{{level}} मधील पक्क्या रचना: {{total}} पैकी {{done}}"
path.resume: पुढे · पायरी {{step}}/{{total}}
path.free-units: A1 चे पहिले तीन धडे मोफत आहेत.
path.show-free: ते दाखवा
path.change-route: भाषा बदला

status.locked: बंद
status.premium: प्रीमियम
status.available: उपलब्ध
status.in-progress: चालू
status.completed: पूर्ण
status.skipped: वगळलेला

unit.locked: हा धडा उघडण्यासाठी आधीचा धडा पूर्ण करा.
unit.leave: सेव्ह करून बाहेर पडा
unit.progress: प्रगती
unit.review: धड्याची उजळणी
unit.complete: धडा पूर्ण झाला!
unit.level-complete: स्तर {{level}} पूर्ण झाला!
unit.accuracy: अचूकता
unit.sentences: वाक्ये
unit.words: शब्द
unit.learned: तुम्ही केलेला सराव
unit.almost: थोडेच राहिले
unit.almost-why: हा धडा पूर्ण करण्यासाठी {{needed}} हवेत. आणखी एका उजळणीने तो पक्का होईल.
unit.review-again: पुन्हा उजळणी करा

match.title: शब्दांच्या जोड्या लावा
match.right: जोडी जुळली.
match.wrong: ही जोडी जुळत नाही.

pattern.title: नवीन रचना
pattern.shape: ही कशी बनते
pattern.example: उदाहरण

build.title: वाक्य तयार करा
build.answer: तुमचे उत्तर
build.bank: शब्दकार्डे
build.check: तपासा
build.hint: मदत
build.hint-step: मदत {{step}}/3
build.hint-role: "पुढचा भाग: {{role}}"
build.hint-placed: पुढचे कार्ड {{word}} आहे.
build.hint-done: काहीही राहिलेले नाही. उत्तर तपासा.
build.hint-extra: वाक्य {{word}} च्या आधीच संपते.
build.right: बरोबर!
build.wrong: थोडे चुकले
build.wrong-at: क्रमांक {{position}} ची जागा पाहा.
build.missing: अजून काहीतरी राहिले आहे.
build.tries: "उरलेले प्रयत्न: {{number}}"
build.solution: हे आहे उत्तर
build.placed: "{{word}} हे कार्ड ठेवले."
build.removed: "{{word}} हे कार्ड काढले."
build.insert: "{{word}} च्या आधी ठेवा"
build.tip: अर्थ पाहण्यासाठी कार्ड दाबून धरा. दोन कार्डांच्या मध्ये कार्ड ठेवण्यासाठी तिथे टॅप करा.
build.object: माझे उत्तर बरोबर होते
build.objected: नोंद घेतली. हे उत्तर चूक धरले जाणार नाही. ते सेटिंग्जमधील यादीत दिसेल.

type.title: वाक्य टाइप करा
type.by-reading: तुम्ही ते रोमन लिपीतही टाइप करू शकता.
type.show-tiles: कार्डे दाखवा
type.accents: "शुद्धलेखनाकडे लक्ष द्या: {{word}}"
type.other-form: "{{typed}} हे वेगळे रूप आहे. अक्षरांवरील चिन्हे नीट पाहा."
type.other-word: या वाक्यात {{typed}} ऐवजी दुसरा शब्द आहे, म्हणून तुमचे उत्तर तपासले नाही. पुन्हा प्रयत्न करा किंवा कार्डे पाहा.

listen.title: ऐकून वाक्य तयार करा
listen.cannot: आत्ता ऐकणे शक्य नाही

find.title: "या भागावर टॅप करा: {{role}}"

xray.button: एक्स-रे
xray.title: वाक्याचा एक्स-रे
xray.meaning: अर्थ
xray.why: इथेच का
xray.unsaid: हेही लक्षात घ्या
xray.also: हेही बरोबर
xray.more: आणखी दाखवा
xray.clause.main: मुख्य वाक्य
xray.clause.adverbial: गौण वाक्य
xray.clause.relative: विशेषण वाक्य

word.form: मूळ रूप
word.sentences: हा शब्द असलेली वाक्ये

correct.title: चुकीवर टॅप करा
correct.choose: योग्य पर्याय निवडा
correct.not-here: हा भाग बरोबर आहे. पुन्हा पाहा.

story.title: गोष्ट
story.tip: भाषांतर आणि एक्स-रे पाहण्यासाठी वाक्यावर टॅप करा.
story.question: प्रश्न {{number}}/{{total}}
story.translate: भाषांतर दाखवा
story.reread: गोष्ट पुन्हा वाचा

speak.title: मोठ्याने म्हणा
speak.record: रेकॉर्ड करा
speak.stop: थांबवा
speak.play: ऐकून पाहा
speak.recording: रेकॉर्डिंग चालू… जास्तीत जास्त 15 सेकंद
speak.private: तुमचे रेकॉर्डिंग याच डिव्हाइसवर राहते आणि ॲपमधून बाहेर पडल्यावर पुसले जाते.
speak.reason: मायक्रोफोनमुळे वाक्य रेकॉर्ड करून स्वतःचा आवाज ऐकता येतो. रेकॉर्डिंग कधीही तुमच्या डिव्हाइसबाहेर जात नाही.
speak.denied: मायक्रोफोन बंद आहे
speak.open-settings: सेटिंग्ज उघडा
speak.browser-steps: ब्राउझरच्या सेटिंग्जमध्ये या साइटला मायक्रोफोनची परवानगी द्या आणि पुन्हा प्रयत्न करा.
speak.failed: रेकॉर्डिंग झाले नाही. पुन्हा प्रयत्न करा.
speak.no-voice: या डिव्हाइसवर या भाषेसाठी आवाज नाही. टेक्स्ट-टू-स्पीच सेटिंग्जमधून तो जोडता येईल.

review.title: उजळणी
review.empty: "काहीही बाकी नाही — पुढची उजळणी: {{time}}"
review.none-yet: उजळणीसाठी अजून काही नाही. धड्यात शिकलेले इथे पुन्हा येईल.
review.weakest: कच्च्या रचनांचा सराव करा
review.done: उजळणी झाली!
review.remaining: "अजून बाकी: {{number}}"
review.more: चालू ठेवा

words.title: शब्द
words.search: शब्द शोधा
words.empty: तुम्ही शिकलेले शब्द इथे जमा होतील.
words.first-unit: पहिला धडा सुरू करा
words.strength: "पकड: 5 पैकी {{box}}"
words.due-now: उजळणी बाकी
words.due: "पुढची उजळणी: {{date}}"

patterns.title: रचना
patterns.search: रचना शोधा
patterns.practice: सराव करा
patterns.mastered: पक्की झाली
patterns.growing: सराव चालू
patterns.new: सुरू केलेली नाही

progress.title: प्रगती
progress.power-how: एखाद्या रचनेची पाचही वाक्ये तुम्हाला वेगवेगळ्या दिवशी आठवली की ती रचना पक्की होते. वरच्या स्तरांमुळे ताकद जास्त वाढते.
progress.mastered: पक्क्या झालेल्या रचना
progress.units: पूर्ण झालेले धडे
progress.of: "{{total}} पैकी {{done}}"
progress.days: गेले 30 दिवस
progress.streak_one: सलग {{count}} दिवस
progress.streak_other: सलग {{count}} दिवस
progress.studied: "सराव केलेले दिवस: {{number}}"

paywall.title: संपूर्ण अभ्यासक्रम मिळवा
paywall.levels: A1 ते C2 चे सर्व धडे
paywall.routes: कोणत्याही भाषेतून कोणतीही भाषा
paywall.offline: ऑफलाइन, जाहिरातींशिवाय आणि खात्याशिवाय
paywall.plan: प्रीमियम, वार्षिक
paywall.price: वर्षाला {{price}}
paywall.trial_one: "{{count}} दिवस मोफत, नंतर वर्षाला {{price}}."
paywall.trial_other: "{{count}} दिवस मोफत, नंतर वर्षाला {{price}}."
paywall.renewal: तुम्ही रद्द करेपर्यंत सदस्यत्वाचे दरवर्षी नूतनीकरण होते. शुल्क टाळण्यासाठी वर्ष किंवा मोफत कालावधी संपण्याच्या किमान 24 तास आधी स्टोअर खात्यातून ते रद्द करा.
paywall.unavailable: किंमत उपलब्ध नाही
paywall.buy: खरेदी करा
paywall.restore: आधीची खरेदी परत मिळवा
paywall.manage: सदस्यत्व व्यवस्थापित करा
paywall.nothing: चालू सदस्यत्व सापडले नाही
paywall.pending: तुमच्या खरेदीला मंजुरी मिळणे बाकी आहे. स्टोअरची मंजुरी मिळताच प्रीमियम सुरू होईल.
paywall.failed: स्टोअरला हा व्यवहार पूर्ण करता आला नाही.
paywall.active: प्रीमियम सुरू आहे
paywall.privacy: गोपनीयता धोरण
paywall.terms: वापराच्या अटी

settings.title: सेटिंग्ज
settings.routes: तुमच्या भाषा
settings.routes-note: भाषांच्या प्रत्येक जोडीची प्रगती वेगळी नोंदवली जाते.
settings.add-route: भाषा जोडा
settings.level: सुरुवातीचा स्तर
settings.theme: थीम
settings.theme.light: फिकट
settings.theme.dark: गडद
settings.theme.colourful: रंगीत
settings.learning: अभ्यास
settings.speaking: बोलण्याचा सराव
settings.readings: शब्दांच्या वर उच्चार
settings.typing: उजळणीत पक्की वाक्ये टाइप करा
settings.listening: उजळणीत ऐकण्याचा सराव
settings.tile-speech: कार्डावर टॅप केल्यावर उच्चार ऐकवा
settings.rate: बोलण्याचा वेग
settings.slower: सावकाश
settings.faster: जलद
settings.data: तुमचा डेटा
settings.reset: प्रगती रीसेट करा
settings.reset-ask: या भाषांमधील प्रगती रीसेट करायची का?
settings.reset-note: त्यांचे धडे, उजळण्या आणि शब्द पुसले जातील. ते परत मिळणार नाहीत.

objections.title: तुमच्या मते बरोबर असलेली उत्तरे
objections.note: तुम्ही एक्सपोर्ट केली नाहीत तर ती याच डिव्हाइसवर राहतात.
objections.export: ही यादी एक्सपोर्ट करा
objections.clear: ही यादी पुसा

backup.export: बॅकअप एक्सपोर्ट करा
backup.import: बॅकअप इंपोर्ट करा
backup.anki: Anki साठी वाक्ये एक्सपोर्ट करा
backup.ask: सध्याच्या प्रगतीच्या जागी हा बॅकअप ठेवायचा का?
backup.made: "{{date}} रोजी सेव्ह केलेला"
backup.summary: "पूर्ण धडे: {{units}} · उजळणीचे घटक: {{items}}"
backup.warning: या डिव्हाइसवरील सर्व प्रगती बदलली जाईल. बॅकअपमध्ये प्रीमियमचा समावेश नसतो.
backup.confirm: बदला
backup.done: बॅकअप इंपोर्ट झाला.
backup.cut-off: हा बॅकअप अपूर्ण किंवा खराब आहे. काहीही बदललेले नाही.
backup.foreign: ही फाइल या ॲपचा बॅकअप नाही. काहीही बदललेले नाही.
backup.newer: हा बॅकअप नव्या आवृत्तीचा आहे. आधी ॲप अपडेट करा. काहीही बदललेले नाही.
backup.too-large: ही फाइल 20 MB पेक्षा मोठी असल्याने ती बॅकअप असू शकत नाही. काहीही बदललेले नाही.
backup.failed: फाइल उघडता किंवा सेव्ह करता आली नाही.

about.title: ॲपविषयी
about.version: आवृत्ती {{version}}
about.privacy: गोपनीयता
about.privacy-text: इथे खाते, जाहिराती किंवा वापराचे विश्लेषण यांपैकी काहीही नाही. तुमची प्रगती आणि रेकॉर्डिंग याच डिव्हाइसवर राहतात, क्लाउड बॅकअपमध्ये जात नाहीत. प्रगती दुसरीकडे नेण्यासाठी सेटिंग्जमधून बॅकअप एक्सपोर्ट करा.
about.course: अभ्यासक्रम कसा तयार झाला
about.course-text: हा अभ्यासक्रम एआय भाषा मॉडेल्सनी लिहिला आणि तपासला आहे. त्या त्या भाषेच्या मातृभाषकांनी तो तपासलेला नाही, त्यामुळे त्यात चुका असू शकतात.
about.checked: कोणती भाषा किती तपासली आहे
about.reviews: "मॉडेलकडून स्वतंत्र तपासण्या: {{number}}"
about.blind-solve: दुसऱ्या मॉडेलने उत्तरे न पाहता यातील काही प्रश्न सोडवले.
about.spelled: शुद्धलेखन शब्दकोशाच्या आधारे तपासले आहे.
about.not-spelled: शुद्धलेखन तपासण्यासाठी विश्वसनीय शब्दकोश उपलब्ध नव्हता.
about.least-checked: "सर्वात कमी तपासलेल्या भाषा: {{languages}}"
about.licences: परवाने
about.licences-text: अभ्यासक्रमाचा मजकूर ॲपचा स्वतःचा आहे. ॲप बनवताना पुढील मुक्तस्रोत साधने वापरली आहेत.

storage.save-failed: तुमची प्रगती सेव्ह झाली नाही. थोडी जागा मोकळी करून पुन्हा प्रयत्न करा.
storage.blocked: हा ब्राउझर माहिती साठवू देत नाही, त्यामुळे तो बंद केल्यावर तुमची प्रगती पुसली जाईल.
storage.damaged: सेव्ह केलेल्या प्रगतीचा काही भाग खराब झाला आहे
storage.damaged-text: जेवढे शाबूत आहे तेवढे घेऊन पुढे जा किंवा नव्याने सुरुवात करा. काहीही पुसलेले नाही.
storage.keep: शाबूत असलेले ठेवा
storage.reset-keep-route: माझ्या भाषा ठेवून रीसेट करा
storage.reset-all: सर्व रीसेट करा
storage.newer: तुमची प्रगती ॲपच्या नव्या आवृत्तीने सेव्ह केली आहे. पुढे जाण्यासाठी ॲप अपडेट करा. काहीही बदललेले नाही.

error.title: काहीतरी बिघडले
error.text: तुमची सेव्ह केलेली प्रगती सुरक्षित आहे.
error.not-found: हे पान अस्तित्वात नाही.
error.pack: ही भाषा लोड करता आली नाही.
