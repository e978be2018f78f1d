action.continue: आगे बढ़ें
action.back: वापस
action.close: बंद करें
action.cancel: रद्द करें
action.retry: फिर कोशिश करें
action.skip: छोड़ें
action.start: शुरू करें
action.listen: सुनें
action.listen-slowly: धीमी गति से सुनें
action.clear-search: खोज मिटाएँ
action.home: कोर्स पर लौटें
state.loading: लोड हो रहा है…
state.no-results: कुछ नहीं मिला। दूसरी वर्तनी आज़माएँ।

role.subject: कर्ता
role.verb: क्रिया
role.object: कर्म
role.complement: पूरक
role.time: समय
role.place: स्थान
role.receiver: पाने वाला
role.topic: विषय
role.experiencer: संबंधित व्यक्ति
role.manner: कैसे या क्यों
role.link: योजक
role.other: अन्य

context.by: "वक्ता: {{who}}"
context.to: "श्रोता: {{who}}"
context.about: "किसकी बात: {{who}}"
context.female: "{{name}} (महिला)"
context.male: "{{name}} (पुरुष)"
context.a-man: एक पुरुष
context.a-woman: एक महिला
context.men: कुछ पुरुष
context.women: कुछ महिलाएँ
context.a-group: कई लोग
context.familiar: अनौपचारिक
context.polite: आदर के साथ
context.inclusive: “हम” में श्रोता शामिल है
context.exclusive: “हम” में श्रोता शामिल नहीं

gloss.here: "{{literal}}, यहाँ: {{sense}}"
why.now.first: यहाँ यह हिस्सा सबसे पहले आया है।
why.now.last: यहाँ यह हिस्सा अंत में आया है।
why.now.after: यहाँ यह हिस्सा {{phrase}} के बाद आया है।
why.usual.first: आम तौर पर यह सबसे पहले आता है।
why.usual.last: आम तौर पर यह अंत में आता है।
why.usual.after: आम तौर पर यह {{phrase}} के बाद आता है।

route.title: शब्दों से वाक्य बनाएँ
route.source: मेरी भाषा
route.target: मुझे सीखनी है
route.search: भाषा खोजें
route.same: आगे बढ़ने के लिए दो अलग भाषाएँ चुनें।

level.title: कहाँ से शुरू करना चाहेंगे?
level.skipping: पिछले स्तर छोड़े हुए माने जाएँगे। आप चाहें तो उन्हें भी कर सकते हैं।
level.start: "{{level}} से शुरू करें"
level.A1.name: शुरुआती
level.A1.can: मुझे अपने और रोज़ की ज़िंदगी के बारे में आसान बातें कहना आता है।
level.A2.name: बुनियादी
level.A2.can: मुझे बीती बातें बताना, योजना बनाना और कारण देना आता है।
level.B1.name: मध्यम
level.B1.can: मुझे विचार जोड़ना, शर्तें रखना और दूसरों की बात बताना आता है।
level.B2.name: उच्च मध्यम
level.B2.can: मुझे कल्पना करना, अफ़सोस जताना और अपना पक्ष रखना आता है।
level.C1.name: उन्नत
level.C1.can: मुझे बात पर ज़ोर देना, नपा-तुला दावा करना और मोलभाव करना आता है।
level.C2.name: महारत
level.C2.can: मुझे व्यंग्य, सलीके और औपचारिक या साहित्यिक शैली से बात कहना आता है।

placement.offer: पक्का नहीं पता? पाँच वाक्य आज़माएँ
placement.pass: मुझे नहीं पता
placement.result: हमारा सुझाव है कि {{level}} से शुरू करें
placement.score: "सही जवाब: {{total}} में से {{right}}"
placement.other: दूसरा स्तर चुनें

path.power: वाक्य बनाने की ताकत
path.due: दोहराना बाकी
path.growing: "पैटर्न जिनका अभ्यास जारी है: {{number}}"
path.level-share: "{{level}} के पक्के पैटर्न: {{total}} में से {{done}}"
path.resume: जारी रखें · चरण {{step}}/{{total}}
path.free-units: A1 के पहले तीन पाठ मुफ़्त हैं।
path.show-free: उन्हें दिखाएँ
path.change-route: भाषाएँ बदलें

status.locked: लॉक है
status.premium: प्रीमियम
status.available: उपलब्ध
status.in-progress: जारी है
status.completed: पूरा हुआ
status.skipped: छोड़ा गया

unit.locked: इसे खोलने के लिए पिछला पाठ पूरा करें।
unit.leave: सेव करके निकलें
unit.progress: प्रगति
unit.review: पाठ का दोहराव
unit.complete: पाठ पूरा हुआ!
unit.level-complete: स्तर {{level}} पूरा हुआ!
unit.accuracy: सटीकता
unit.sentences: वाक्य
unit.words: शब्द
unit.learned: आपने इनका अभ्यास किया
unit.almost: बस थोड़ा और
unit.almost-why: यह पाठ पूरा करने के लिए {{needed}} चाहिए। एक बार और दोहराने से बात पक्की हो जाएगी।
unit.review-again: फिर दोहराएँ

match.title: शब्दों का मिलान करें
match.right: सही जोड़ी।
match.wrong: ये दोनों मेल नहीं खाते।

pattern.title: नया पैटर्न
pattern.shape: यह कैसे बनता है
pattern.example: उदाहरण

build.title: वाक्य बनाएँ
build.answer: आपका जवाब
build.bank: शब्द कार्ड
build.check: जाँचें
build.hint: संकेत
build.hint-step: संकेत {{step}}/3
build.hint-role: "अगला हिस्सा: {{role}}"
build.hint-placed: अगला कार्ड {{word}} है।
build.hint-done: कुछ नहीं छूटा। अपना जवाब जाँचें।
build.hint-extra: वाक्य {{word}} से पहले ही पूरा हो जाता है।
build.right: सही!
build.wrong: थोड़ी चूक हुई
build.wrong-at: स्थान {{position}} पर ध्यान दें।
build.missing: अभी कुछ छूट रहा है।
build.tries: "बची हुई कोशिशें: {{number}}"
build.solution: सही जवाब यह है
build.placed: "{{word}} रखा गया।"
build.removed: "{{word}} हटाया गया।"
build.insert: "{{word}} से पहले जोड़ें"
build.tip: अर्थ देखने के लिए कार्ड को दबाए रखें। दो कार्डों के बीच नया कार्ड जोड़ने के लिए वहाँ टैप करें।
build.object: मेरा जवाब सही था
build.objected: दर्ज कर लिया। यह जवाब गलत नहीं गिना जाएगा और सेटिंग में दिखेगा।

type.title: वाक्य टाइप करें
type.by-reading: आप इसे रोमन अक्षरों में भी टाइप कर सकते हैं।
type.show-tiles: कार्ड दिखाएँ
type.accents: "वर्तनी पर ध्यान दें: {{word}}"
type.other-form: "{{typed}} अलग रूप है। इसके अक्षरों पर लगे चिह्न देखें।"
type.other-word: इस वाक्य में {{typed}} की जगह दूसरा शब्द है, इसलिए आपका जवाब जाँचा नहीं गया। फिर कोशिश करें या कार्ड देखें।

listen.title: सुनकर वाक्य बनाएँ
listen.cannot: अभी नहीं सुन सकते

find.title: "इस हिस्से पर टैप करें: {{role}}"

xray.button: एक्स-रे
xray.title: वाक्य का एक्स-रे
xray.meaning: अर्थ
xray.why: यहाँ क्यों
xray.unsaid: काम की बात
xray.also: ये भी सही हैं
xray.more: और दिखाएँ
xray.clause.main: मुख्य उपवाक्य
xray.clause.adverbial: आश्रित उपवाक्य
xray.clause.relative: विशेषण उपवाक्य

word.form: मूल रूप
word.sentences: इस शब्द वाले वाक्य

correct.title: गलती पर टैप करें
correct.choose: चुनें कि वहाँ क्या आएगा
correct.not-here: यह हिस्सा ठीक है। फिर से देखें।

story.title: कहानी
story.tip: अनुवाद और एक्स-रे देखने के लिए वाक्य पर टैप करें।
story.question: सवाल {{number}}/{{total}}
story.translate: अनुवाद दिखाएँ
story.reread: कहानी फिर से पढ़ें

speak.title: बोलकर देखें
speak.record: रिकॉर्ड करें
speak.stop: रोकें
speak.play: चलाएँ
speak.recording: रिकॉर्ड हो रहा है… अधिकतम 15 सेकंड
speak.private: आपकी रिकॉर्डिंग इसी डिवाइस पर रहती है और ऐप से निकलते ही मिट जाती है।
speak.reason: माइक्रोफ़ोन से आप वाक्य रिकॉर्ड करके अपनी आवाज़ सुन सकते हैं। रिकॉर्डिंग कभी आपके डिवाइस से बाहर नहीं जाती।
speak.denied: माइक्रोफ़ोन बंद है
speak.open-settings: सेटिंग खोलें
speak.browser-steps: ब्राउज़र की सेटिंग में इस साइट को माइक्रोफ़ोन की अनुमति दें, फिर दोबारा कोशिश करें।
speak.failed: रिकॉर्डिंग नहीं हो पाई। फिर कोशिश करें।
speak.no-voice: इस डिवाइस में इस भाषा की आवाज़ नहीं है। आप उसे टेक्स्ट-टू-स्पीच सेटिंग में जोड़ सकते हैं।

review.title: दोहराव
review.empty: "अभी कुछ बाकी नहीं — अगला दोहराव: {{time}}"
review.none-yet: अभी दोहराने को कुछ नहीं है। पाठों में सीखी हुई बातें यहाँ लौटकर आएँगी।
review.weakest: सबसे कमज़ोर पैटर्न का अभ्यास करें
review.done: दोहराव पूरा हुआ!
review.remaining: "अभी बाकी: {{number}}"
review.more: जारी रखें

words.title: शब्द
words.search: शब्द खोजें
words.empty: आपके सीखे हुए शब्द यहाँ जमा होंगे।
words.first-unit: पहला पाठ शुरू करें
words.strength: पकड़ {{box}}/5
words.due-now: अभी दोहराना है
words.due: "अगला दोहराव: {{date}}"

patterns.title: पैटर्न
patterns.search: पैटर्न खोजें
patterns.practice: अभ्यास करें
patterns.mastered: पक्का हुआ
patterns.growing: अभ्यास जारी
patterns.new: शुरू नहीं किया

progress.title: प्रगति
progress.power-how: जब आप कई दिनों में किसी पैटर्न के पाँचों वाक्य याद से बना लेते हैं, तो वह पक्का माना जाता है। ऊँचे स्तरों से ज़्यादा ताकत मिलती है।
progress.mastered: पक्के पैटर्न
progress.units: पूरे हुए पाठ
progress.of: "{{total}} में से {{done}}"
progress.days: पिछले 30 दिन
progress.streak_one: लगातार {{count}} दिन
progress.streak_other: लगातार {{count}} दिन
progress.studied: "अभ्यास वाले दिन: {{number}}"

paywall.title: पूरा कोर्स खोलें
paywall.levels: A1 से C2 तक हर पाठ
paywall.routes: किसी भी भाषा से कोई भी भाषा
paywall.offline: ऑफ़लाइन, बिना विज्ञापन और बिना खाते के
paywall.plan: प्रीमियम, सालाना
paywall.price: "{{price}} सालाना"
paywall.trial_one: "{{count}} दिन मुफ़्त, फिर {{price}} सालाना।"
paywall.trial_other: "{{count}} दिन मुफ़्त, फिर {{price}} सालाना।"
paywall.renewal: रद्द किए जाने तक सदस्यता हर साल रिन्यू होती है। शुल्क से बचने के लिए साल या ट्रायल खत्म होने से कम से कम 24 घंटे पहले इसे अपने स्टोर खाते में रद्द करें।
paywall.unavailable: कीमत उपलब्ध नहीं
paywall.buy: खरीदें
paywall.restore: खरीदारी बहाल करें
paywall.manage: सदस्यता मैनेज करें
paywall.nothing: कोई चालू सदस्यता नहीं मिली
paywall.pending: आपकी खरीदारी को मंज़ूरी मिलनी बाकी है। स्टोर की पुष्टि होते ही प्रीमियम खुल जाएगा।
paywall.failed: स्टोर इसे पूरा नहीं कर सका।
paywall.active: प्रीमियम चालू है
paywall.privacy: निजता नीति
paywall.terms: इस्तेमाल की शर्तें

settings.title: सेटिंग
settings.routes: आपकी भाषाएँ
settings.routes-note: भाषाओं की हर जोड़ी की प्रगति अलग रखी जाती है।
settings.add-route: भाषाएँ जोड़ें
settings.level: शुरुआत का स्तर
settings.theme: थीम
settings.theme.light: लाइट
settings.theme.dark: डार्क
settings.theme.colourful: रंगीन
settings.learning: पढ़ाई
settings.speaking: बोलने के अभ्यास
settings.readings: शब्दों के ऊपर उच्चारण
settings.typing: दोहराव में याद हो चुके वाक्य टाइप करें
settings.listening: दोहराव में सुनने के अभ्यास
settings.tile-speech: टैप करने पर कार्ड बोलकर सुनाएँ
settings.rate: बोलने की गति
settings.slower: धीमी
settings.faster: तेज़
settings.data: आपका डेटा
settings.reset: प्रगति रीसेट करें
settings.reset-ask: इन भाषाओं की प्रगति रीसेट करें?
settings.reset-note: इनके पाठ, दोहराव और शब्द मिट जाएँगे। उन्हें वापस नहीं लाया जा सकेगा।

objections.title: जवाब जो आपके हिसाब से सही थे
objections.note: जब तक आप एक्सपोर्ट न करें, ये इसी डिवाइस पर रहते हैं।
objections.export: सूची एक्सपोर्ट करें
objections.clear: सूची खाली करें

backup.export: बैकअप एक्सपोर्ट करें
backup.import: बैकअप इंपोर्ट करें
backup.anki: Anki के लिए वाक्य एक्सपोर्ट करें
backup.ask: अपनी प्रगति को इस बैकअप से बदलें?
backup.made: "{{date}} को सेव किया गया"
backup.summary: "पूरे हुए पाठ: {{units}} · दोहराव के आइटम: {{items}}"
backup.warning: इस डिवाइस की सारी प्रगति बदल दी जाएगी। बैकअप में प्रीमियम शामिल नहीं होता।
backup.confirm: बदलें
backup.done: बैकअप इंपोर्ट हो गया।
backup.cut-off: यह बैकअप अधूरा या खराब है। कुछ नहीं बदला गया।
backup.foreign: यह फ़ाइल इस ऐप का बैकअप नहीं है। कुछ नहीं बदला गया।
backup.newer: यह बैकअप नए वर्शन का है। पहले ऐप अपडेट करें। कुछ नहीं बदला गया।
backup.too-large: यह फ़ाइल 20 एमबी से बड़ी है, इसलिए बैकअप नहीं हो सकती। कुछ नहीं बदला गया।
backup.failed: फ़ाइल खोली या सेव नहीं की जा सकी।

about.title: ऐप के बारे में
about.version: वर्शन {{version}}
about.privacy: निजता
about.privacy-text: इसमें न खाता है, न विज्ञापन, न एनालिटिक्स। आपकी प्रगति और रिकॉर्डिंग इसी डिवाइस पर रहती हैं और क्लाउड बैकअप में नहीं जातीं। प्रगति कहीं और ले जाने के लिए सेटिंग में बैकअप एक्सपोर्ट करें।
about.course: कोर्स कैसे बना
about.course-text: यह कोर्स एआई भाषा मॉडलों ने लिखा और जाँचा है। किसी मातृभाषी ने इसे नहीं जाँचा, इसलिए इसमें गलतियाँ हो सकती हैं।
about.checked: किस भाषा की कितनी जाँच हुई है
about.reviews: "मॉडलों की स्वतंत्र समीक्षाएँ: {{number}}"
about.blind-solve: एक दूसरे मॉडल ने जवाब देखे बिना इसके कुछ अभ्यास हल किए।
about.spelled: इसकी वर्तनी शब्दकोश से जाँची गई।
about.not-spelled: इसकी वर्तनी जाँचने के लिए कोई भरोसेमंद शब्दकोश नहीं मिला।
about.least-checked: "इन भाषाओं की जाँच सबसे कम हुई है: {{languages}}"
about.licences: लाइसेंस
about.licences-text: कोर्स की सामग्री ऐप की अपनी है। ऐप इन ओपन-सोर्स प्रोजेक्ट की मदद से बना है।

storage.save-failed: आपकी प्रगति सेव नहीं हो पाई। कुछ जगह खाली करके फिर कोशिश करें।
storage.blocked: इस ब्राउज़र में स्टोरेज पर रोक है, इसलिए इसे बंद करते ही आपकी प्रगति मिट जाएगी।
storage.damaged: सेव की गई कुछ प्रगति खराब हो गई है
storage.damaged-text: जो डेटा सही बचा है, उसके साथ आगे बढ़ें या नए सिरे से शुरू करें। कुछ भी मिटाया नहीं गया है।
storage.keep: बचा हुआ डेटा रखें
storage.reset-keep-route: रीसेट करें, पर भाषाएँ रहने दें
storage.reset-all: सब कुछ रीसेट करें
storage.newer: आपकी प्रगति ऐप के नए वर्शन में सेव हुई थी। आगे बढ़ने के लिए ऐप अपडेट करें। कुछ नहीं बदला गया।

error.title: कुछ गड़बड़ हो गई
error.text: आपकी सेव की गई प्रगति सुरक्षित है।
error.not-found: यह पेज मौजूद नहीं है।
error.pack: यह भाषा लोड नहीं हो पाई।
