action.continue: Endelea
action.back: Rudi
action.close: Funga
action.cancel: Ghairi
action.retry: Jaribu tena
action.skip: Ruka
action.start: Anza
action.listen: Sikiliza
action.listen-slowly: Sikiliza polepole
action.clear-search: Futa utafutaji
action.home: Rudi kwenye masomo
state.loading: Inapakia…
state.no-results: Hakuna kilichopatikana. Jaribu tahajia nyingine.

role.subject: Kiima
role.verb: Kitenzi
role.object: Yambwa
role.complement: Kijalizo
role.time: Wakati
role.place: Mahali
role.receiver: Mpokeaji
role.topic: Mada
role.experiencer: Mhusika
role.manner: Namna au sababu
role.link: Kiunganishi
role.other: Mengine

context.by: "Msemaji: {{who}}"
context.to: kwa {{who}}
context.about: kuhusu {{who}}
context.female: "{{name}} (ke)"
context.male: "{{name}} (me)"
context.a-man: mwanamume
context.a-woman: mwanamke
context.men: wanaume
context.women: wanawake
context.a-group: kundi la watu
context.familiar: kirafiki
context.polite: kwa heshima
context.inclusive: “sisi” pamoja na msikilizaji
context.exclusive: “sisi” bila msikilizaji

gloss.here: "{{literal}}, hapa: {{sense}}"
why.now.first: Hapa sehemu hii inakuja kwanza.
why.now.last: Hapa sehemu hii inakuja mwishoni.
why.now.after: Hapa sehemu hii inakuja baada ya {{phrase}}.
why.usual.first: Mara nyingi huja kwanza.
why.usual.last: Mara nyingi huja mwishoni.
why.usual.after: Mara nyingi huja baada ya {{phrase}}.

route.title: Geuza maneno kuwa sentensi
route.source: Ninazungumza
route.target: Ninajifunza
route.search: Tafuta lugha
route.same: Chagua lugha mbili tofauti ili uendelee.

level.title: Ungependa kuanzia wapi?
level.skipping: Viwango vya awali vitaonyeshwa kuwa vimerukwa. Bado unaweza kuvifanya.
level.start: Anzia {{level}}
level.A1.name: Mwanzo
level.A1.can: Ninaweza kusema mambo rahisi kunihusu na kuhusu maisha ya kila siku.
level.A2.name: Msingi
level.A2.can: Ninaweza kuzungumzia yaliyopita, kupanga mipango na kutoa sababu.
level.B1.name: Kati
level.B1.can: Ninaweza kuunganisha mawazo, kuweka masharti na kuripoti wanayosema wengine.
level.B2.name: Juu ya kati
level.B2.can: Ninaweza kueleza mambo ya kuwazia, majuto na kujenga hoja.
level.C1.name: Juu
level.C1.can: Ninaweza kusisitiza hoja, kuliwekea dai mipaka na kujadiliana.
level.C2.name: Umahiri
level.C2.can: Ninaweza kutumia kejeli, lugha ya staha na mtindo rasmi au wa kifasihi.

placement.offer: Huna uhakika? Jaribu sentensi tano
placement.pass: Sijui
placement.result: Tunapendekeza uanzie {{level}}
placement.score: "Majibu sahihi: {{right}} kati ya {{total}}"
placement.other: Chagua kiwango kingine

path.power: Uwezo wa Kutunga Sentensi
path.due: ya kurudia
path.growing: "Miundo unayojifunza: {{number}}"
path.level-share: "Miundo ya {{level}} uliyoimudu: {{done}} kati ya {{total}}"
path.resume: Endelea · hatua ya {{step}} kati ya {{total}}
path.free-units: Masomo matatu ya kwanza ya A1 hayalipishwi.
path.show-free: Yaonyeshe
path.change-route: Badilisha lugha

status.locked: Limefungwa
status.premium: Premium
status.available: Liko wazi
status.in-progress: Linaendelea
status.completed: Limekamilika
status.skipped: Limerukwa

unit.locked: Maliza somo lililotangulia ili ufungue hili.
unit.leave: Hifadhi na uondoke
unit.progress: Maendeleo
unit.review: Marudio ya somo
unit.complete: Umemaliza somo!
unit.level-complete: Umemaliza kiwango cha {{level}}!
unit.accuracy: Usahihi
unit.sentences: Sentensi
unit.words: Maneno
unit.learned: Ulichojifunza
unit.almost: Bado kidogo
unit.almost-why: Unahitaji {{needed}} ili kumaliza somo hili. Kurudia mara moja zaidi kutakusaidia kukumbuka.
unit.review-again: Rudia tena

match.title: Oanisha maneno
match.right: Yanaoana.
match.wrong: Hayo mawili hayaoani.

pattern.title: Muundo mpya
pattern.shape: Unavyoundwa
pattern.example: Mfano

build.title: Tunga sentensi
build.answer: Jibu lako
build.bank: Kadi
build.check: Kagua
build.hint: Kidokezo
build.hint-step: Kidokezo cha {{step}} kati ya 3
build.hint-role: "Kinachofuata: {{role}}"
build.hint-placed: Kadi inayofuata ni {{word}}.
build.hint-done: Hakuna kinachokosekana. Kagua jibu lako.
build.hint-extra: Sentensi inaisha kabla ya {{word}}.
build.right: Sahihi!
build.wrong: Bado si sahihi
build.wrong-at: Angalia nafasi ya {{position}}.
build.missing: Bado kuna kinachokosekana.
build.tries: "Majaribio yaliyobaki: {{number}}"
build.solution: Hili ndilo jibu
build.placed: Umeweka {{word}}.
build.removed: Umeondoa {{word}}.
build.insert: Weka kabla ya {{word}}
build.tip: Shikilia kadi ili uone maana yake. Gusa kati ya kadi mbili ili uweke nyingine hapo.
build.object: Jibu langu ni sahihi
build.objected: Sawa. Jibu hili halitahesabiwa kama kosa, na limeorodheshwa kwenye Mipangilio.

type.title: Andika sentensi
type.by-reading: Unaweza pia kuiandika kwa herufi za Kilatini.
type.show-tiles: Onyesha kadi
type.accents: "Zingatia tahajia: {{word}}"
type.other-form: "{{typed}} ni umbo tofauti. Angalia alama zilizo kwenye herufi zake."
type.other-word: Sentensi hii inatumia neno tofauti na {{typed}}, kwa hiyo jibu lako halijasahihishwa. Jaribu tena, au uonyeshe kadi.

listen.title: Tunga unachosikia
listen.cannot: Siwezi kusikiliza sasa

find.title: "Gusa sehemu hii: {{role}}"

xray.button: Eksirei
xray.title: Eksirei ya sentensi
xray.meaning: Maana
xray.why: Kwa nini hapa
xray.unsaid: Ni vizuri kujua
xray.also: Pia ni sahihi
xray.more: Onyesha zaidi
xray.clause.main: Kishazi kikuu
xray.clause.adverbial: Kishazi tegemezi
xray.clause.relative: Kishazi rejeshi

word.form: Umbo la kamusi
word.sentences: Sentensi zenye neno hili

correct.title: Gusa kosa
correct.choose: Chagua kinachofaa hapo
correct.not-here: Sehemu hiyo iko sawa. Angalia tena.

story.title: Hadithi
story.tip: Gusa sentensi ili uone tafsiri na eksirei yake.
story.question: Swali la {{number}} kati ya {{total}}
story.translate: Onyesha tafsiri
story.reread: Soma hadithi tena

speak.title: Sema kwa sauti
speak.record: Rekodi
speak.stop: Simamisha
speak.play: Jisikilize
speak.recording: Inarekodi… hadi sekunde 15
speak.private: Rekodi yako hubaki kwenye kifaa hiki na hufutwa unapotoka kwenye programu.
speak.reason: Maikrofoni hukuwezesha kurekodi sentensi na kujisikiliza. Rekodi hazitoki kamwe kwenye kifaa chako.
speak.denied: Maikrofoni imezimwa
speak.open-settings: Fungua mipangilio
speak.browser-steps: Ruhusu tovuti hii itumie maikrofoni katika mipangilio ya kivinjari chako, kisha ujaribu tena.
speak.failed: Imeshindwa kurekodi. Jaribu tena.
speak.no-voice: Kifaa hiki hakina sauti ya lugha hii. Unaweza kuiongeza katika mipangilio yake ya kusoma maandishi kwa sauti.

review.title: Marudio
review.empty: "Hakuna cha kurudia — marudio yajayo: {{time}}"
review.none-yet: Bado hakuna cha kurudia. Unachojifunza katika somo kitarudi hapa.
review.weakest: Jizoeze miundo inayokutatiza zaidi
review.done: Umemaliza marudio!
review.remaining: "Yaliyobaki: {{number}}"
review.more: Endelea

words.title: Maneno
words.search: Tafuta maneno
words.empty: Maneno unayojifunza yatakusanywa hapa.
words.first-unit: Anza somo la kwanza
words.strength: Uimara {{box}} kati ya 5
words.due-now: Rudia sasa
words.due: "Marudio yajayo: {{date}}"

patterns.title: Miundo
patterns.search: Tafuta miundo
patterns.practice: Fanya mazoezi
patterns.mastered: Umeumudu
patterns.growing: Unaendelea
patterns.new: Hujaanza

progress.title: Maendeleo
progress.power-how: Unaumudu muundo ukishakumbuka sentensi zake zote tano kwa siku kadhaa. Viwango vya juu huongeza uwezo zaidi.
progress.mastered: Miundo uliyoimudu
progress.units: Masomo uliyomaliza
progress.of: "{{done}} kati ya {{total}}"
progress.days: Siku 30 zilizopita
progress.streak_one: Siku {{count}} mfululizo
progress.streak_other: Siku {{count}} mfululizo
progress.studied: "Siku za mazoezi: {{number}}"

paywall.title: Fungua kozi nzima
paywall.levels: Masomo yote, kuanzia A1 hadi C2
paywall.routes: Kila lugha, kupitia lugha yoyote
paywall.offline: Bila intaneti, matangazo wala akaunti
paywall.plan: Premium, kwa mwaka
paywall.price: "{{price}} kwa mwaka"
paywall.trial_one: Bila malipo kwa siku {{count}}, kisha {{price}} kwa mwaka.
paywall.trial_other: Bila malipo kwa siku {{count}}, kisha {{price}} kwa mwaka.
paywall.renewal: Usajili husasishwa kila mwaka hadi utakapoughairi. Ili usitozwe, ughairi kwenye akaunti yako ya duka angalau saa 24 kabla ya mwaka au kipindi cha kujaribu kuisha.
paywall.unavailable: Bei haipatikani
paywall.buy: Nunua
paywall.restore: Rejesha ununuzi
paywall.manage: Dhibiti usajili
paywall.nothing: Hakuna usajili unaotumika
paywall.pending: Ununuzi wako unasubiri idhini. Premium itafunguka mara tu duka litakapouthibitisha.
paywall.failed: Duka limeshindwa kukamilisha ombi hilo.
paywall.active: Premium inatumika
paywall.privacy: Sera ya faragha
paywall.terms: Masharti ya matumizi

settings.title: Mipangilio
settings.routes: Lugha zako
settings.routes-note: Kila jozi ya lugha ina maendeleo yake.
settings.add-route: Ongeza lugha
settings.level: Kiwango cha kuanzia
settings.theme: Mandhari
settings.theme.light: Angavu
settings.theme.dark: Giza
settings.theme.colourful: Rangi
settings.learning: Kujifunza
settings.speaking: Mazoezi ya kuzungumza
settings.readings: Matamshi juu ya maneno
settings.typing: Andika sentensi unazozijua vizuri katika Marudio
settings.listening: Mazoezi ya kusikiliza katika Marudio
settings.tile-speech: Tamka kadi inapoguswa
settings.rate: Kasi ya matamshi
settings.slower: Punguza
settings.faster: Ongeza
settings.data: Data yako
settings.reset: Futa maendeleo
settings.reset-ask: Ungependa kufuta maendeleo ya lugha hizi?
settings.reset-note: Masomo, marudio na maneno yake yatafutwa. Hutaweza kuyarejesha.

objections.title: Majibu unayoona ni sahihi
objections.note: Hubaki kwenye kifaa hiki usipoyahamisha.
objections.export: Hamisha orodha hii
objections.clear: Futa orodha hii

backup.export: Hamisha nakala rudufu
backup.import: Leta nakala rudufu
backup.anki: Hamisha sentensi kwa ajili ya Anki
backup.ask: Ungependa kutumia nakala hii badala ya maendeleo yako?
backup.made: Ilihifadhiwa tarehe {{date}}
backup.summary: "Masomo uliyomaliza: {{units}} · Mambo ya kurudia: {{items}}"
backup.warning: Maendeleo yote kwenye kifaa hiki yatabadilishwa. Nakala rudufu haijumuishi Premium.
backup.confirm: Badilisha
backup.done: Nakala rudufu imeletwa.
backup.cut-off: Nakala hii haijakamilika au imeharibika. Hakuna kilichobadilishwa.
backup.foreign: Faili hii si nakala rudufu ya programu hii. Hakuna kilichobadilishwa.
backup.newer: Nakala hii imetoka kwenye toleo jipya zaidi. Sasisha programu kwanza. Hakuna kilichobadilishwa.
backup.too-large: Faili hii inazidi MB 20, kwa hiyo haiwezi kuwa nakala rudufu. Hakuna kilichobadilishwa.
backup.failed: Imeshindwa kufungua au kuhifadhi faili.

about.title: Kuhusu
about.version: Toleo la {{version}}
about.privacy: Faragha
about.privacy-text: Hakuna akaunti, matangazo wala ukusanyaji wa takwimu. Maendeleo na rekodi zako hubaki kwenye kifaa hiki, bila kuhifadhiwa kwenye wingu. Ili kuhamisha maendeleo yako, hamisha nakala rudufu kwenye Mipangilio.
about.course: Jinsi kozi ilivyoandaliwa
about.course-text: Kozi hii iliandikwa na kukaguliwa na mifumo ya lugha ya akili unde (AI). Haijakaguliwa na mzungumzaji mzawa, kwa hiyo inaweza kuwa na makosa.
about.checked: Kila lugha imekaguliwa kiasi gani
about.reviews: "Ukaguzi huru wa mifumo ya AI: {{number}}"
about.blind-solve: Mfumo mwingine ulifanya sampuli ya mazoezi yake bila kuona majibu.
about.spelled: Tahajia yake ilikaguliwa kwa kamusi.
about.not-spelled: Hakukuwa na kamusi ya kuaminika ya kukagua tahajia yake.
about.least-checked: "Lugha hizi ndizo zilizokaguliwa kidogo zaidi: {{languages}}"
about.licences: Leseni
about.licences-text: Maandishi ya kozi ni mali ya programu hii. Programu imeundwa kwa kutumia kazi hizi za chanzo huria.

storage.save-failed: Imeshindwa kuhifadhi maendeleo yako. Futa baadhi ya vitu upate nafasi, kisha ujaribu tena.
storage.blocked: Kivinjari hiki kinazuia uhifadhi, kwa hiyo maendeleo yako yatapotea ukikifunga.
storage.damaged: Baadhi ya maendeleo yaliyohifadhiwa yameharibika
storage.damaged-text: Unaweza kuendelea na yote ambayo bado yanasomeka, au kuanza upya. Hakuna kilichofutwa.
storage.keep: Bakiza yanayosomeka
storage.reset-keep-route: Anza upya, bakiza lugha zangu
storage.reset-all: Futa kila kitu
storage.newer: Maendeleo yako yalihifadhiwa na toleo jipya zaidi la programu. Sasisha programu ili uendelee. Hakuna kilichobadilishwa.

error.title: Hitilafu imetokea
error.text: Maendeleo yako yaliyohifadhiwa yako salama.
error.not-found: Ukurasa huu haupo.
error.pack: Imeshindwa kupakia lugha hii.
