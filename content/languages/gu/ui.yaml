action.continue: આગળ વધો
action.back: પાછળ
action.close: બંધ કરો
action.cancel: રદ કરો
action.retry: ફરી કરો
action.skip: છોડો
action.start: શરૂ કરો
action.listen: સાંભળો
action.listen-slowly: ધીમે સાંભળો
action.clear-search: શોધ સાફ કરો
action.home: કોર્સ પર પાછા જાઓ
state.loading: લોડ થઈ રહ્યું છે…
state.no-results: કંઈ મળ્યું નહીં. બીજી જોડણી અજમાવો.

role.subject: કર્તા
role.verb: ક્રિયાપદ
role.object: કર્મ
role.complement: પૂરક
role.time: સમય
role.place: સ્થળ
role.receiver: મેળવનાર
role.topic: વિષય
role.experiencer: સંબંધિત વ્યક્તિ
role.manner: રીત કે કારણ
role.link: સંયોજક
role.other: અન્ય

context.by: "બોલનાર: {{who}}"
context.to: "સાંભળનાર: {{who}}"
context.about: "{{who}} વિશે"
context.female: "{{name}} (સ્ત્રી)"
context.male: "{{name}} (પુરુષ)"
context.a-man: એક પુરુષ
context.a-woman: એક સ્ત્રી
context.men: કેટલાક પુરુષો
context.women: કેટલીક સ્ત્રીઓ
context.a-group: એક જૂથ
context.familiar: અનૌપચારિક
context.polite: માનથી
context.inclusive: “આપણે” (સાંભળનાર સહિત)
context.exclusive: “અમે” (સાંભળનાર સિવાય)

gloss.here: "{{literal}}, અહીં: {{sense}}"
why.now.first: અહીં આ ભાગ સૌથી પહેલાં આવે છે.
why.now.last: અહીં આ ભાગ છેલ્લે આવે છે.
why.now.after: અહીં આ ભાગ {{phrase}} પછી આવે છે.
why.usual.first: મોટે ભાગે તે સૌથી પહેલાં આવે છે.
why.usual.last: મોટે ભાગે તે છેલ્લે આવે છે.
why.usual.after: મોટે ભાગે તે {{phrase}} પછી આવે છે.

route.title: શબ્દોમાંથી વાક્યો બનાવો
route.source: મારી ભાષા
route.target: મારે શીખવી છે
route.search: ભાષા શોધો
route.same: આગળ વધવા બે જુદી ભાષા પસંદ કરો.

level.title: તમારે ક્યાંથી શરૂ કરવું છે?
level.skipping: અગાઉનાં સ્તરો છોડેલાં ગણાશે. તમે તે પછી પણ કરી શકશો.
level.start: "{{level}} થી શરૂ કરો"
level.A1.name: શિખાઉ
level.A1.can: હું મારા વિશે અને રોજિંદા જીવન વિશે સાદી વાતો કહી શકું છું.
level.A2.name: પ્રાથમિક
level.A2.can: હું ભૂતકાળની વાત કરી શકું છું, યોજના બનાવી શકું છું અને કારણ આપી શકું છું.
level.B1.name: મધ્યમ
level.B1.can: હું વિચારો જોડી શકું છું, શરત મૂકી શકું છું અને બીજાએ કહેલું જણાવી શકું છું.
level.B2.name: ઉચ્ચ મધ્યમ
level.B2.can: હું કલ્પના, અફસોસ અને દલીલ રજૂ કરી શકું છું.
level.C1.name: ઉચ્ચ
level.C1.can: હું મુદ્દા પર ભાર મૂકી શકું છું, તોળીને બોલી શકું છું અને વાટાઘાટ કરી શકું છું.
level.C2.name: પારંગત
level.C2.can: હું કટાક્ષ, કુનેહ અને ઔપચારિક કે સાહિત્યિક શૈલી વાપરી શકું છું.

placement.offer: ખાતરી નથી? પાંચ વાક્યો અજમાવો
placement.pass: મને ખબર નથી
placement.result: "અમારું સૂચન: {{level}} થી શરૂ કરો"
placement.score: "સાચા જવાબ: {{total}} માંથી {{right}}"
placement.other: બીજું સ્તર પસંદ કરો

path.power: વાક્યરચના શક્તિ
path.due: પુનરાવર્તન બાકી
path.growing: "શિખાઈ રહેલી રચનાઓ: {{number}}"
path.level-share: "{{level}} ની પાકી રચનાઓ: {{total}} માંથી {{done}}"
path.resume: આગળ વધો · પગલું {{step}} / {{total}}
path.free-units: A1 ના પહેલા ત્રણ એકમ મફત છે.
path.show-free: તે બતાવો
path.change-route: ભાષાઓ બદલો

status.locked: લૉક છે
status.premium: પ્રીમિયમ
status.available: ઉપલબ્ધ
status.in-progress: ચાલુ
status.completed: પૂર્ણ
status.skipped: છોડેલો

unit.locked: આ એકમ ખોલવા તેની પહેલાંનો એકમ પૂરો કરો.
unit.leave: સાચવીને નીકળો
unit.progress: પ્રગતિ
unit.review: એકમનું પુનરાવર્તન
unit.complete: એકમ પૂરો થયો!
unit.level-complete: સ્તર {{level}} પૂર્ણ!
unit.accuracy: ચોકસાઈ
unit.sentences: વાક્યો
unit.words: શબ્દો
unit.learned: તમે કરેલો મહાવરો
unit.almost: બસ થોડું જ બાકી
unit.almost-why: આ એકમ પૂરો કરવા {{needed}} જોઈએ. હજી એક પુનરાવર્તનથી પાકું થઈ જશે.
unit.review-again: ફરી પુનરાવર્તન

match.title: શબ્દોની જોડી બનાવો
match.right: જોડી સાચી છે.
match.wrong: આ બંનેની જોડી બનતી નથી.

pattern.title: નવી રચના
pattern.shape: તે કેવી રીતે બને છે
pattern.example: ઉદાહરણ

build.title: વાક્ય બનાવો
build.answer: તમારો જવાબ
build.bank: શબ્દકાર્ડ
build.check: તપાસો
build.hint: સંકેત
build.hint-step: સંકેત {{step}} / 3
build.hint-role: "હવે આવશે: {{role}}"
build.hint-placed: હવે પછીનું કાર્ડ {{word}} છે.
build.hint-done: કંઈ ખૂટતું નથી. તમારો જવાબ તપાસો.
build.hint-extra: વાક્ય {{word}} પહેલાં પૂરું થાય છે.
build.right: સાચું!
build.wrong: બરાબર નથી
build.wrong-at: સ્થાન {{position}} જુઓ.
build.missing: હજી કંઈક ખૂટે છે.
build.tries: "બાકી પ્રયાસ: {{number}}"
build.solution: આ રહ્યો સાચો જવાબ
build.placed: "{{word}} કાર્ડ મૂક્યું."
build.removed: "{{word}} કાર્ડ હટાવ્યું."
build.insert: "{{word}} પહેલાં ઉમેરો"
build.tip: અર્થ જોવા કાર્ડ દબાવી રાખો. બે કાર્ડની વચ્ચે બીજું મૂકવા ત્યાં ટૅપ કરો.
build.object: મારો જવાબ સાચો હતો
build.objected: નોંધી લીધું. આ જવાબ ભૂલ નહીં ગણાય અને સેટિંગ્સમાં જોવા મળશે.

type.title: વાક્ય ટાઇપ કરો
type.by-reading: તમે રોમન અક્ષરોમાં પણ ટાઇપ કરી શકો છો.
type.show-tiles: કાર્ડ બતાવો
type.accents: "જોડણી પર ધ્યાન આપો: {{word}}"
type.other-form: "{{typed}} જુદું રૂપ છે. તેના અક્ષરો પરનાં ચિહ્નો જુઓ."
type.other-word: આ વાક્યમાં {{typed}} નહીં પણ બીજો શબ્દ છે, એટલે તમારો જવાબ તપાસાયો નથી. ફરી પ્રયાસ કરો અથવા કાર્ડ જુઓ.

listen.title: સાંભળીને વાક્ય બનાવો
listen.cannot: હમણાં સાંભળી નહીં શકું

find.title: "આ ભાગ પર ટૅપ કરો: {{role}}"

xray.button: એક્સ-રે
xray.title: વાક્યનો એક્સ-રે
xray.meaning: અર્થ
xray.why: અહીં કેમ
xray.unsaid: જાણવા જેવું
xray.also: આ પણ સાચું
xray.more: વધુ બતાવો
xray.clause.main: મુખ્ય વાક્ય
xray.clause.adverbial: ગૌણ વાક્ય
xray.clause.relative: વિશેષણ વાક્ય

word.form: શબ્દકોશનું રૂપ
word.sentences: આ શબ્દવાળાં વાક્યો

correct.title: ભૂલ પર ટૅપ કરો
correct.choose: ત્યાં શું આવે તે પસંદ કરો
correct.not-here: એ ભાગ બરાબર છે. ફરી જુઓ.

story.title: વાર્તા
story.tip: અનુવાદ અને એક્સ-રે માટે વાક્ય પર ટૅપ કરો.
story.question: પ્રશ્ન {{number}} / {{total}}
story.translate: અનુવાદ બતાવો
story.reread: વાર્તા ફરી વાંચો

speak.title: મોટેથી બોલો
speak.record: રેકોર્ડ કરો
speak.stop: રોકો
speak.play: ફરી સાંભળો
speak.recording: રેકોર્ડિંગ ચાલુ… 15 સેકન્ડ સુધી
speak.private: તમારું રેકોર્ડિંગ આ ડિવાઇસમાં જ રહે છે અને ઍપ છોડો ત્યારે ભૂંસાઈ જાય છે.
speak.reason: માઇક્રોફોનથી તમે વાક્ય રેકોર્ડ કરીને પોતાનો અવાજ સાંભળી શકો છો. રેકોર્ડિંગ ક્યારેય ડિવાઇસની બહાર જતું નથી.
speak.denied: માઇક્રોફોન બંધ છે
speak.open-settings: સેટિંગ્સ ખોલો
speak.browser-steps: બ્રાઉઝરનાં સેટિંગ્સમાં આ સાઇટને માઇક્રોફોનની મંજૂરી આપો, પછી ફરી પ્રયાસ કરો.
speak.failed: રેકોર્ડિંગ થયું નહીં. ફરી પ્રયાસ કરો.
speak.no-voice: આ ડિવાઇસમાં આ ભાષાનો અવાજ નથી. તમે ટેક્સ્ટ-ટુ-સ્પીચ સેટિંગ્સમાં તે ઉમેરી શકો છો.

review.title: પુનરાવર્તન
review.empty: "કંઈ બાકી નથી. હવે પછીનું પુનરાવર્તન: {{time}}"
review.none-yet: પુનરાવર્તન માટે હજી કંઈ નથી. એકમમાં જે શીખશો તે અહીં ફરી આવશે.
review.weakest: કાચી રચનાઓનો મહાવરો કરો
review.done: પુનરાવર્તન પૂરું!
review.remaining: "હજી બાકી: {{number}}"
review.more: ચાલુ રાખો

words.title: શબ્દો
words.search: શબ્દો શોધો
words.empty: તમે શીખશો તે શબ્દો અહીં ભેગા થશે.
words.first-unit: પહેલો એકમ શરૂ કરો
words.strength: પકડ {{box}} / 5
words.due-now: હમણાં કરવાનું
words.due: "હવે પછીનું પુનરાવર્તન: {{date}}"

patterns.title: રચનાઓ
patterns.search: રચનાઓ શોધો
patterns.practice: મહાવરો કરો
patterns.mastered: પાકી
patterns.growing: શીખવાનું ચાલુ
patterns.new: શરૂ નથી કરી

progress.title: પ્રગતિ
progress.power-how: રચનાનાં પાંચેય વાક્યો જુદા જુદા દિવસે યાદ કરી બતાવો ત્યારે તે પાકી ગણાય છે. ઉપલાં સ્તરોથી વધારે શક્તિ મળે છે.
progress.mastered: પાકી રચનાઓ
progress.units: પૂરા કરેલા એકમો
progress.of: "{{total}} માંથી {{done}}"
progress.days: છેલ્લા 30 દિવસ
progress.streak_one: સળંગ {{count}} દિવસ
progress.streak_other: સળંગ {{count}} દિવસ
progress.studied: "મહાવરાના દિવસો: {{number}}"

paywall.title: આખો કોર્સ ખોલો
paywall.levels: A1 થી C2 સુધીના બધા એકમો
paywall.routes: કોઈ પણ ભાષામાંથી કોઈ પણ ભાષા
paywall.offline: ઑફલાઇન, જાહેરાત કે એકાઉન્ટ વગર
paywall.plan: પ્રીમિયમ, વાર્ષિક
paywall.price: દર વર્ષે {{price}}
paywall.trial_one: "{{count}} દિવસ મફત, પછી દર વર્ષે {{price}}."
paywall.trial_other: "{{count}} દિવસ મફત, પછી દર વર્ષે {{price}}."
paywall.renewal: તમે રદ ન કરો ત્યાં સુધી સબ્સ્ક્રિપ્શન દર વર્ષે રિન્યૂ થાય છે. ચાર્જ ટાળવા, વર્ષ કે અજમાયશ પૂરી થવાના ઓછામાં ઓછા 24 કલાક પહેલાં તમારા સ્ટોર એકાઉન્ટમાં તે રદ કરો.
paywall.unavailable: કિંમત ઉપલબ્ધ નથી
paywall.buy: ખરીદો
paywall.restore: ખરીદી પાછી મેળવો
paywall.manage: સબ્સ્ક્રિપ્શન મેનેજ કરો
paywall.nothing: કોઈ ચાલુ સબ્સ્ક્રિપ્શન મળ્યું નહીં
paywall.pending: તમારી ખરીદીને મંજૂરી મળવાની બાકી છે. સ્ટોર પુષ્ટિ કરશે કે તરત પ્રીમિયમ ખૂલી જશે.
paywall.failed: સ્ટોરમાં આ પ્રક્રિયા પૂરી થઈ શકી નહીં.
paywall.active: પ્રીમિયમ ચાલુ છે
paywall.privacy: ગોપનીયતા નીતિ
paywall.terms: ઉપયોગની શરતો

settings.title: સેટિંગ્સ
settings.routes: તમારી ભાષાઓ
settings.routes-note: ભાષાઓની દરેક જોડીની પ્રગતિ અલગ સચવાય છે.
settings.add-route: ભાષાઓ ઉમેરો
settings.level: શરૂઆતનું સ્તર
settings.theme: થીમ
settings.theme.light: આછી
settings.theme.dark: ઘેરી
settings.theme.colourful: રંગીન
settings.learning: અભ્યાસ
settings.speaking: બોલવાનો મહાવરો
settings.readings: શબ્દોની ઉપર ઉચ્ચાર
settings.typing: પુનરાવર્તનમાં પાકાં વાક્યો ટાઇપ કરો
settings.listening: પુનરાવર્તનમાં સાંભળવાનો મહાવરો
settings.tile-speech: ટૅપ કરતાં કાર્ડનો ઉચ્ચાર સંભળાવો
settings.rate: બોલવાની ઝડપ
settings.slower: ધીમી
settings.faster: ઝડપી
settings.data: તમારો ડેટા
settings.reset: પ્રગતિ રીસેટ કરો
settings.reset-ask: આ ભાષાઓની પ્રગતિ રીસેટ કરવી છે?
settings.reset-note: તેમના એકમો, પુનરાવર્તનો અને શબ્દો ભૂંસાઈ જશે. તે પાછા મેળવી શકાશે નહીં.

objections.title: તમારા મતે સાચા જવાબો
objections.note: તમે એક્સપોર્ટ ન કરો ત્યાં સુધી તે આ ડિવાઇસમાં જ રહે છે.
objections.export: યાદી એક્સપોર્ટ કરો
objections.clear: યાદી સાફ કરો

backup.export: બૅકઅપ એક્સપોર્ટ કરો
backup.import: બૅકઅપ ઇમ્પોર્ટ કરો
backup.anki: Anki માટે વાક્યો એક્સપોર્ટ કરો
backup.ask: તમારી પ્રગતિને આ બૅકઅપથી બદલવી છે?
backup.made: "સાચવ્યાની તારીખ: {{date}}"
backup.summary: "પૂરા કરેલા એકમો: {{units}} · પુનરાવર્તનના મુદ્દા: {{items}}"
backup.warning: આ ડિવાઇસની બધી પ્રગતિ બદલાઈ જશે. બૅકઅપમાં પ્રીમિયમ સામેલ નથી.
backup.confirm: બદલો
backup.done: બૅકઅપ ઇમ્પોર્ટ થઈ ગયું.
backup.cut-off: આ બૅકઅપ અધૂરું કે બગડેલું છે. કંઈ બદલાયું નથી.
backup.foreign: આ ફાઇલ આ ઍપનું બૅકઅપ નથી. કંઈ બદલાયું નથી.
backup.newer: આ બૅકઅપ નવા વર્ઝનનું છે. પહેલાં ઍપ અપડેટ કરો. કંઈ બદલાયું નથી.
backup.too-large: આ ફાઇલ 20 MB કરતાં મોટી છે, એટલે તે બૅકઅપ ન હોઈ શકે. કંઈ બદલાયું નથી.
backup.failed: ફાઇલ ખોલી કે સાચવી શકાઈ નહીં.

about.title: ઍપ વિશે
about.version: વર્ઝન {{version}}
about.privacy: ગોપનીયતા
about.privacy-text: અહીં એકાઉન્ટ, જાહેરાત કે ઍનલિટિક્સ નથી. તમારી પ્રગતિ અને રેકોર્ડિંગ આ ડિવાઇસમાં જ રહે છે, ક્લાઉડ બૅકઅપમાં જતાં નથી. પ્રગતિ બીજે લઈ જવા સેટિંગ્સમાંથી બૅકઅપ એક્સપોર્ટ કરો.
about.course: કોર્સ કેવી રીતે બન્યો
about.course-text: આ કોર્સ એઆઈ ભાષા મૉડલોએ લખ્યો અને તપાસ્યો છે. કોઈ માતૃભાષીએ તે તપાસ્યો નથી, એટલે તેમાં ભૂલો હોઈ શકે છે.
about.checked: દરેક ભાષા કેટલી તપાસાઈ છે
about.reviews: "મૉડલ દ્વારા સ્વતંત્ર સમીક્ષાઓ: {{number}}"
about.blind-solve: બીજા એક મૉડલે જવાબો જોયા વગર તેના કેટલાક સ્વાધ્યાય ઉકેલ્યા છે.
about.spelled: તેની જોડણી શબ્દકોશથી તપાસાઈ છે.
about.not-spelled: તેની જોડણી તપાસવા કોઈ ભરોસાપાત્ર શબ્દકોશ મળ્યો નથી.
about.least-checked: "આ ભાષાઓ સૌથી ઓછી તપાસાઈ છે: {{languages}}"
about.licences: લાઇસન્સ
about.licences-text: કોર્સનું લખાણ ઍપનું પોતાનું છે. ઍપ આ ઓપન-સોર્સ કૃતિઓથી બનેલી છે.

storage.save-failed: તમારી પ્રગતિ સાચવી શકાઈ નહીં. થોડી જગ્યા ખાલી કરીને ફરી પ્રયાસ કરો.
storage.blocked: આ બ્રાઉઝર સ્ટોરેજ રોકે છે, એટલે તેને બંધ કરશો ત્યારે તમારી પ્રગતિ જતી રહેશે.
storage.damaged: સાચવેલી કેટલીક પ્રગતિ બગડી ગઈ છે
storage.damaged-text: જે હજી વાંચી શકાય છે તેની સાથે આગળ વધો, અથવા ફરી શરૂ કરો. કંઈ ભૂંસાયું નથી.
storage.keep: જે વંચાય છે તે રાખો
storage.reset-keep-route: રીસેટ કરો, પણ મારી ભાષાઓ રાખો
storage.reset-all: બધું રીસેટ કરો
storage.newer: તમારી પ્રગતિ ઍપના નવા વર્ઝનમાં સચવાઈ છે. આગળ વધવા ઍપ અપડેટ કરો. કંઈ બદલાયું નથી.

error.title: કંઈક ગરબડ થઈ
error.text: તમારી સાચવેલી પ્રગતિ સલામત છે.
error.not-found: આ પેજ અસ્તિત્વમાં નથી.
error.pack: આ ભાષા લોડ થઈ શકી નહીં.
