action.continue: Magpatuloy
action.back: Bumalik
action.close: Isara
action.cancel: Kanselahin
action.retry: Ulitin
action.skip: Laktawan
action.start: Simulan
action.listen: Pakinggan
action.listen-slowly: Pakinggan nang mabagal
action.clear-search: Burahin ang hinahanap
action.home: Bumalik sa mga aralin
state.loading: Naglo-load…
state.no-results: Walang nahanap. Subukan ang ibang baybay.

role.subject: Simuno
role.verb: Pandiwa
role.object: Layon
role.complement: Kaganapan
role.time: Panahon
role.place: Lugar
role.receiver: Tagatanggap
role.topic: Paksa
role.experiencer: Taong sangkot
role.manner: Paano o bakit
role.link: Pang-ugnay
role.other: Iba pa

context.by: "Nagsasalita: {{who}}"
context.to: "kausap: {{who}}"
context.about: "pinag-uusapan: {{who}}"
context.female: "{{name}} (babae)"
context.male: "{{name}} (lalaki)"
context.a-man: isang lalaki
context.a-woman: isang babae
context.men: mga lalaki
context.women: mga babae
context.a-group: isang grupo
context.familiar: pamilyar
context.polite: magalang
context.inclusive: “tayo”, kasama ang kausap
context.exclusive: “kami”, hindi kasama ang kausap

gloss.here: "{{literal}}, dito: {{sense}}"
why.now.first: Dito, nasa unahan ang bahaging ito.
why.now.last: Dito, nasa hulihan ang bahaging ito.
why.now.after: Dito, kasunod ng {{phrase}} ang bahaging ito.
why.usual.first: Mas madalas itong nasa unahan.
why.usual.last: Mas madalas itong nasa hulihan.
why.usual.after: Mas madalas itong kasunod ng {{phrase}}.

route.title: Gawing pangungusap ang mga salita
route.source: Wika ko
route.target: Pinag-aaralan ko
route.search: Maghanap ng wika
route.same: Pumili ng dalawang magkaibang wika para magpatuloy.

level.title: Saan mo gustong magsimula?
level.skipping: Mamarkahang nilaktawan ang mga naunang antas. Puwede mo pa ring balikan ang mga iyon.
level.start: Magsimula sa {{level}}
level.A1.name: Baguhan
level.A1.can: Kaya kong magsabi ng mga simpleng bagay tungkol sa sarili ko at sa araw-araw.
level.A2.name: Panimula
level.A2.can: Kaya kong magkuwento ng nangyari, magplano at magbigay ng dahilan.
level.B1.name: Katamtaman
level.B1.can: Kaya kong mag-ugnay ng mga ideya, magtakda ng kondisyon at ibalita ang sinabi ng iba.
level.B2.name: Higit sa katamtaman
level.B2.can: Kaya kong magpalagay, magpahayag ng panghihinayang at mangatwiran.
level.C1.name: Bihasa
level.C1.can: Kaya kong magbigay-diin, maglimita ng pahayag at makipagkasundo.
level.C2.name: Dalubhasa
level.C2.can: Kaya kong gumamit ng ironiya, maingat na pananalita at pormal o pampanitikang estilo.

placement.offer: Hindi sigurado? Sumubok ng limang pangungusap
placement.pass: Hindi ko alam
placement.result: Mungkahi naming magsimula ka sa {{level}}
placement.score: "Tamang sagot: {{right}} sa {{total}}"
placement.other: Pumili ng ibang antas

path.power: Lakas sa Pagbuo ng Pangungusap
path.due: dapat balikan
path.growing: "Mga kayariang sinasanay pa: {{number}}"
path.level-share: "Kabisadong kayarian sa {{level}}: {{done}} sa {{total}}"
path.resume: Ituloy · hakbang {{step}} sa {{total}}
path.free-units: Libre ang unang tatlong yunit ng A1.
path.show-free: Ipakita
path.change-route: Palitan ang mga wika

status.locked: Naka-lock
status.premium: Premium
status.available: Bukas na
status.in-progress: Nasimulan na
status.completed: Tapos na
status.skipped: Nilaktawan

unit.locked: Tapusin ang naunang yunit para mabuksan ito.
unit.leave: I-save at umalis
unit.progress: Progreso
unit.review: Balik-aral sa yunit
unit.complete: Tapos na ang yunit!
unit.level-complete: Tapos na ang antas {{level}}!
unit.accuracy: Katumpakan
unit.sentences: Pangungusap
unit.words: Salita
unit.learned: Mga pinagsanayan mo
unit.almost: Kaunti na lang
unit.almost-why: Kailangan mo ng {{needed}} para matapos ang yunit na ito. Makatutulong ang isa pang balik-aral para matandaan mo.
unit.review-again: Magbalik-aral ulit

match.title: Pagtambalin ang mga salita
match.right: Magkatugma.
match.wrong: Hindi magkatugma ang dalawang iyan.

pattern.title: Bagong kayarian
pattern.shape: Paano ito binubuo
pattern.example: Halimbawa

build.title: Buuin ang pangungusap
build.answer: Sagot mo
build.bank: Mga tile
build.check: Suriin
build.hint: Tulong
build.hint-step: Tulong {{step}} sa 3
build.hint-role: "Ang susunod: {{role}}"
build.hint-placed: Ang susunod na tile ay {{word}}.
build.hint-done: Wala nang kulang. Suriin ang sagot mo.
build.hint-extra: Nagtatapos ang pangungusap bago ang {{word}}.
build.right: Tama!
build.wrong: Hindi pa tama
build.wrong-at: Tingnan ang puwesto {{position}}.
build.missing: May kulang pa.
build.tries: "Natitirang subok: {{number}}"
build.solution: Narito ang sagot
build.placed: Inilagay ang {{word}}.
build.removed: Inalis ang {{word}}.
build.insert: Isingit bago ang {{word}}
build.tip: Pindutin nang matagal ang tile para makita ang kahulugan. I-tap ang pagitan ng dalawang tile para magsingit doon.
build.object: Tama ang sagot ko
build.objected: Naitala na. Hindi ibabawas sa iyo ang sagot na ito, at nakalista ito sa Mga setting.

type.title: I-type ang pangungusap
type.by-reading: Puwede mo rin itong i-type sa mga titik Latin.
type.show-tiles: Ipakita ang mga tile
type.accents: "Pansinin ang baybay: {{word}}"
type.other-form: Ibang anyo ang {{typed}}. Tingnan ang mga tuldik sa mga titik nito.
type.other-word: Ibang salita at hindi {{typed}} ang gamit sa pangungusap na ito, kaya hindi minarkahan ang sagot mo. Subukan ulit, o ipakita ang mga tile.

listen.title: Buuin ang narinig mo
listen.cannot: Di makapakinig ngayon

find.title: "I-tap ang bahaging ito: {{role}}"

xray.button: X-ray
xray.title: X-ray ng pangungusap
xray.meaning: Kahulugan
xray.why: Bakit dito
xray.unsaid: Dagdag-kaalaman
xray.also: Tama rin
xray.more: Ipakita pa
xray.clause.main: Pangunahing sugnay
xray.clause.adverbial: Pantulong na sugnay
xray.clause.relative: Sugnay na naglalarawan

word.form: Anyo sa diksiyonaryo
word.sentences: Mga pangungusap na may salitang ito

correct.title: I-tap ang mali
correct.choose: Piliin ang dapat ilagay roon
correct.not-here: Tama ang bahaging iyan. Tingnan ulit.

story.title: Kuwento
story.tip: I-tap ang pangungusap para sa salin at X-ray nito.
story.question: Tanong {{number}} sa {{total}}
story.translate: Ipakita ang salin
story.reread: Basahin ulit ang kuwento

speak.title: Bigkasin nang malakas
speak.record: I-record
speak.stop: Itigil
speak.play: I-play
speak.recording: Nagre-record… hanggang 15 segundo
speak.private: Nasa device na ito lang ang recording mo at mabubura pag-alis mo sa app.
speak.reason: Gamit ang mikropono, makakapag-record ka ng pangungusap at mapapakinggan mo ang sarili mo. Hindi lumalabas sa device mo ang mga recording.
speak.denied: Naka-off ang mikropono
speak.open-settings: Buksan ang mga setting
speak.browser-steps: Payagan ang mikropono para sa site na ito sa mga setting ng browser, saka subukan ulit.
speak.failed: Hindi nakapag-record. Subukan ulit.
speak.no-voice: Walang boses para sa wikang ito ang device. Puwede kang magdagdag sa mga setting nito ng text-to-speech.

review.title: Balik-aral
review.empty: "Wala pang dapat balikan. Susunod na balik-aral: {{time}}"
review.none-yet: Wala pang babalikan. Dito bumabalik ang mga natututuhan mo sa bawat yunit.
review.weakest: Magsanay sa mga kayariang mahina ka pa
review.done: Tapos na ang balik-aral!
review.remaining: "Dapat pang balikan: {{number}}"
review.more: Ituloy pa

words.title: Mga salita
words.search: Maghanap ng salita
words.empty: Dito maiipon ang mga salitang matututuhan mo.
words.first-unit: Simulan ang unang yunit
words.strength: Tibay {{box}} sa 5
words.due-now: Balikan na
words.due: "Susunod na balik-aral: {{date}}"

patterns.title: Kayarian
patterns.search: Maghanap ng kayarian
patterns.practice: Pagsanayan ito
patterns.mastered: Kabisado na
patterns.growing: Sinasanay pa
patterns.new: Di pa nasisimulan

progress.title: Progreso
progress.power-how: Kabisado na ang kayarian kapag naalala mo ang limang pangungusap nito sa loob ng ilang araw. Mas malaki ang dagdag na lakas sa matataas na antas.
progress.mastered: Kabisadong kayarian
progress.units: Natapos na yunit
progress.of: "{{done}} sa {{total}}"
progress.days: Huling 30 araw
progress.streak_one: "{{count}} araw na tuloy-tuloy"
progress.streak_other: "{{count}} na araw na tuloy-tuloy"
progress.studied: "Mga araw na nagsanay: {{number}}"

paywall.title: Buksan ang buong kurso
paywall.levels: Lahat ng yunit, mula A1 hanggang C2
paywall.routes: Lahat ng wika, sa anumang direksiyon
paywall.offline: Offline, walang ad at walang account
paywall.plan: Premium, taunan
paywall.price: "{{price}} kada taon"
paywall.trial_one: Libre nang {{count}} araw, pagkatapos ay {{price}} kada taon.
paywall.trial_other: Libre nang {{count}} na araw, pagkatapos ay {{price}} kada taon.
paywall.renewal: Nare-renew ang subscription taon-taon hangga't hindi mo kinakansela. Para hindi masingil, magkansela sa account mo sa store nang hindi bababa sa 24 na oras bago matapos ang taon o ang trial.
paywall.unavailable: Hindi makuha ang presyo
paywall.buy: Bilhin
paywall.restore: I-restore ang binili
paywall.manage: Pamahalaan ang subscription
paywall.nothing: Walang nakitang aktibong subscription
paywall.pending: Hinihintay pang maaprubahan ang pagbili mo. Mabubuksan ang Premium sa sandaling makumpirma ito ng store.
paywall.failed: Hindi ito nakumpleto ng store.
paywall.active: Aktibo ang Premium
paywall.privacy: Patakaran sa privacy
paywall.terms: Mga tuntunin ng paggamit

settings.title: Mga setting
settings.routes: Mga wika mo
settings.routes-note: May sariling progreso ang bawat pares ng wika.
settings.add-route: Magdagdag ng wika
settings.level: Panimulang antas
settings.theme: Tema
settings.theme.light: Maliwanag
settings.theme.dark: Madilim
settings.theme.colourful: Makulay
settings.learning: Pag-aaral
settings.speaking: Mga pagsasanay sa pagsasalita
settings.readings: Bigkas sa itaas ng mga salita
settings.typing: I-type sa Balik-aral ang mga kabisadong pangungusap
settings.listening: Mga pagsasanay sa pakikinig sa Balik-aral
settings.tile-speech: Bigkasin ang tile kapag na-tap
settings.rate: Bilis ng pagsasalita
settings.slower: Bagalan
settings.faster: Bilisan
settings.data: Data mo
settings.reset: I-reset ang progreso
settings.reset-ask: I-reset ang progreso sa mga wikang ito?
settings.reset-note: Mabubura ang mga yunit, balik-aral at salita ng mga ito. Hindi na ito mababawi.

objections.title: Mga sagot na sa tingin mo ay tama
objections.note: Nasa device na ito lang ang mga ito maliban kung i-export mo.
objections.export: I-export ang listahan
objections.clear: Burahin ang listahan

backup.export: Mag-export ng backup
backup.import: Mag-import ng backup
backup.anki: I-export ang mga pangungusap para sa Anki
backup.ask: Ipalit ang backup na ito sa progreso mo?
backup.made: Na-save noong {{date}}
backup.summary: "Natapos na yunit: {{units}} · Mga babalikan: {{items}}"
backup.warning: Mapapalitan ang lahat ng progreso sa device na ito. Hindi kasama sa backup ang Premium.
backup.confirm: Palitan
backup.done: Na-import na ang backup.
backup.cut-off: Kulang o sira ang backup na ito. Walang binago.
backup.foreign: Hindi backup mula sa app na ito ang file. Walang binago.
backup.newer: Galing sa mas bagong bersiyon ang backup na ito. I-update muna ang app. Walang binago.
backup.too-large: Lampas sa 20 MB ang file, kaya hindi ito backup. Walang binago.
backup.failed: Hindi mabuksan o ma-save ang file.

about.title: Tungkol sa app
about.version: Bersiyon {{version}}
about.privacy: Privacy
about.privacy-text: Walang account, ad o analytics. Nasa device na ito lang ang progreso at mga recording mo, at hindi isinasama sa cloud backup. Para mailipat ang progreso mo, mag-export ng backup sa Mga setting.
about.course: Paano ginawa ang kurso
about.course-text: Mga AI language model ang sumulat at sumuri sa kurso. Hindi pa ito nasusuri ng katutubong tagapagsalita, kaya maaaring may mga mali.
about.checked: Gaano na nasuri ang bawat wika
about.reviews: "Hiwalay na pagsusuri ng model: {{number}}"
about.blind-solve: Sinagutan ng ibang model ang ilan sa mga pagsasanay nito nang hindi nakikita ang mga sagot.
about.spelled: Sinuri ang baybay nito gamit ang diksiyonaryo.
about.not-spelled: Walang maaasahang diksiyonaryong magamit sa pagsuri ng baybay nito.
about.least-checked: "Pinakakaunti ang pagsusuri sa mga wikang ito: {{languages}}"
about.licences: Mga lisensiya
about.licences-text: Sariling gawa ng app ang teksto ng kurso. Binuo ang app gamit ang mga open-source na gawang ito.

storage.save-failed: Hindi na-save ang progreso mo. Magbakante ng espasyo, saka subukan ulit.
storage.blocked: Hinaharangan ng browser na ito ang storage, kaya mawawala ang progreso mo kapag isinara mo ito.
storage.damaged: May nasirang bahagi ng naka-save na progreso
storage.damaged-text: Puwede kang magpatuloy gamit ang nababasa pa, o magsimula ulit. Walang nabura.
storage.keep: Itira ang nababasa pa
storage.reset-keep-route: I-reset, pero itira ang mga wika ko
storage.reset-all: I-reset lahat
storage.newer: Mas bagong bersiyon ng app ang nag-save ng progreso mo. I-update ang app para makapagpatuloy. Walang binago.

error.title: Nagkaproblema
error.text: Ligtas ang naka-save mong progreso.
error.not-found: Walang ganitong pahina.
error.pack: Hindi ma-load ang wikang ito.
