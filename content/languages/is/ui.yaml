action.continue: Áfram
action.back: Til baka
action.close: Loka
action.cancel: Hætta við
action.retry: Reyna aftur
action.skip: Sleppa
action.start: Byrja
action.listen: Hlusta
action.listen-slowly: Spila hægt
action.clear-search: Hreinsa leit
action.home: Aftur á námsleiðina
state.loading: Hleður…
state.no-results: Ekkert fannst. Prófaðu annan rithátt.

role.subject: Frumlag
role.verb: Sögn
role.object: Andlag
role.complement: Sagnfylling
role.time: Tími
role.place: Staður
role.receiver: Viðtakandi
role.topic: Umræðuefni
role.experiencer: Hlutaðeigandi
role.manner: Háttur eða orsök
role.link: Tenging
role.other: Annað

context.by: "{{who}} talar"
context.to: "viðmælandi: {{who}}"
context.about: "til umræðu: {{who}}"
context.female: "{{name}} (kvk.)"
context.male: "{{name}} (kk.)"
context.a-man: karl
context.a-woman: kona
context.men: karlar
context.women: konur
context.a-group: hópur
context.familiar: óformlegt
context.polite: kurteislegt
context.inclusive: „við“ nær til viðmælanda
context.exclusive: „við“ án viðmælanda

gloss.here: "{{literal}}, hér: {{sense}}"
why.now.first: Hér stendur þessi liður fremst.
why.now.last: Hér stendur þessi liður aftast.
why.now.after: Hér kemur þessi liður á eftir {{phrase}}.
why.usual.first: Oftar stendur hann fremst.
why.usual.last: Oftar stendur hann aftast.
why.usual.after: Oftar kemur hann á eftir {{phrase}}.

route.title: Raðaðu orðum í setningar
route.source: Málið mitt
route.target: Málið sem ég læri
route.search: Leita að tungumáli
route.same: Veldu tvö ólík tungumál til að halda áfram.

level.title: Hvar viltu byrja?
level.skipping: Fyrri stigum er sleppt. Þú getur samt tekið þau.
level.start: Byrja á {{level}}
level.A1.name: Byrjandi
level.A1.can: Ég get sagt einfalda hluti um mig og daglegt líf.
level.A2.name: Grunnstig
level.A2.can: Ég get talað um fortíðina, gert áætlanir og nefnt ástæður.
level.B1.name: Miðstig
level.B1.can: Ég get tengt hugmyndir, sett skilyrði og haft eftir öðrum.
level.B2.name: Efra miðstig
level.B2.can: Ég get lýst ímynduðum aðstæðum og eftirsjá og rökstutt mál mitt.
level.C1.name: Framhaldsstig
level.C1.can: Ég get lagt áherslu á atriði, sett fyrirvara og samið.
level.C2.name: Fullt vald
level.C2.can: Ég get beitt kaldhæðni, háttvísi og formlegum eða bókmenntalegum stíl.

placement.offer: Ekki viss? Prófaðu fimm setningar
placement.pass: Ég veit það ekki
placement.result: Við mælum með að þú byrjir á {{level}}
placement.score: "Rétt svör: {{right}} af {{total}}"
placement.other: Velja annað stig

path.power: Setningakraftur
path.due: til upprifjunar
path.growing: "Mynstur í vinnslu: {{number}}"
path.level-share: "Fulllærð mynstur á {{level}}: {{done}} af {{total}}"
path.resume: Áfram · skref {{step}} af {{total}}
path.free-units: Fyrstu þrír kaflarnir á A1 eru ókeypis.
path.show-free: Sýna þá
path.change-route: Skipta um tungumál

status.locked: Læst
status.premium: Premium
status.available: Opið
status.in-progress: Hafið
status.completed: Lokið
status.skipped: Sleppt

unit.locked: Ljúktu kaflanum á undan til að opna þennan.
unit.leave: Vista og hætta
unit.progress: Framvinda
unit.review: Upprifjun kaflans
unit.complete: Kafla lokið!
unit.level-complete: Stigi {{level}} lokið!
unit.accuracy: Nákvæmni
unit.sentences: Setningar
unit.words: Orð
unit.learned: Þetta æfðir þú
unit.almost: Næstum komið
unit.almost-why: Þú þarft {{needed}} til að ljúka kaflanum. Ein upprifjun í viðbót festir efnið í minni.
unit.review-again: Rifja upp aftur

match.title: Paraðu orðin saman
match.right: Þau passa saman.
match.wrong: Þessi tvö passa ekki saman.

pattern.title: Nýtt mynstur
pattern.shape: Uppbygging
pattern.example: Dæmi

build.title: Settu setninguna saman
build.answer: Svarið þitt
build.bank: Spjöld
build.check: Athuga
build.hint: Vísbending
build.hint-step: Vísbending {{step}} af 3
build.hint-role: "Næst kemur: {{role}}"
build.hint-placed: Næsta spjald er {{word}}.
build.hint-done: Ekkert vantar. Athugaðu svarið.
build.hint-extra: Setningin endar á undan {{word}}.
build.right: Rétt!
build.wrong: Ekki alveg
build.wrong-at: Líttu á spjald númer {{position}}.
build.missing: Enn vantar eitthvað.
build.tries: "Tilraunir eftir: {{number}}"
build.solution: Hér er lausnin
build.placed: "{{word}} sett inn."
build.removed: "{{word}} fjarlægt."
build.insert: Setja inn á undan {{word}}
build.tip: Haltu fingri á spjaldi til að sjá merkinguna. Ýttu á milli tveggja spjalda til að skjóta spjaldi þar inn.
build.object: Svarið mitt var rétt
build.objected: Móttekið. Svarið telst ekki sem villa og þú finnur það í stillingunum.

type.title: Skrifaðu setninguna
type.by-reading: Þú mátt líka skrifa hana með latnesku letri.
type.show-tiles: Sýna spjöld
type.accents: "Gættu að stafsetningunni: {{word}}"
type.other-form: "{{typed}} er önnur orðmynd. Skoðaðu merkin á stöfunum."
type.other-word: Í setningunni er annað orð en {{typed}}, svo að svarið var ekki metið. Reyndu aftur eða skoðaðu spjöldin.

listen.title: Settu saman það sem þú heyrir
listen.cannot: Get ekki hlustað núna

find.title: "Ýttu á þennan lið: {{role}}"

xray.button: Röntgen
xray.title: Röntgenmynd af setningu
xray.meaning: Merking
xray.why: Af hverju hér
xray.unsaid: Gott að vita
xray.also: Líka rétt
xray.more: Sýna meira
xray.clause.main: Aðalsetning
xray.clause.adverbial: Aukasetning
xray.clause.relative: Tilvísunarsetning

word.form: Orðabókarmynd
word.sentences: Setningar með þessu orði

correct.title: Ýttu á villuna
correct.choose: Veldu það sem á að standa þar
correct.not-here: Þessi hluti er réttur. Leitaðu betur.

story.title: Saga
story.tip: Ýttu á setningu til að sjá þýðingu og röntgenmynd.
story.question: Spurning {{number}} af {{total}}
story.translate: Sýna þýðingu
story.reread: Lesa söguna aftur

speak.title: Segðu þetta upphátt
speak.record: Taka upp
speak.stop: Stöðva
speak.play: Spila
speak.recording: Tekur upp… allt að 15 sekúndur
speak.private: Upptakan er aðeins í þessu tæki og henni er eytt þegar þú ferð úr appinu.
speak.reason: Með hljóðnemanum geturðu tekið upp setningu og hlustað á þig. Upptökur fara aldrei úr tækinu.
speak.denied: Slökkt er á hljóðnemanum
speak.open-settings: Opna stillingar
speak.browser-steps: Leyfðu hljóðnemann fyrir þessa síðu í stillingum vafrans og reyndu svo aftur.
speak.failed: Upptakan mistókst. Reyndu aftur.
speak.no-voice: Tækið er ekki með rödd fyrir þetta tungumál. Þú getur bætt henni við í stillingum talgervilsins.

review.title: Upprifjun
review.empty: "Ekkert bíður. Næsta upprifjun: {{time}}"
review.none-yet: Ekkert til að rifja upp enn. Það sem þú lærir í köflunum birtist aftur hér.
review.weakest: Æfa erfiðustu mynstrin
review.done: Upprifjun lokið!
review.remaining: "Enn eftir: {{number}}"
review.more: Halda áfram

words.title: Orð
words.search: Leita að orði
words.empty: Orðin sem þú lærir safnast hér.
words.first-unit: Byrja á fyrsta kafla
words.strength: Styrkur {{box}} af 5
words.due-now: Bíður upprifjunar
words.due: "Næsta upprifjun: {{date}}"

patterns.title: Mynstur
patterns.search: Leita að mynstri
patterns.practice: Æfa þetta
patterns.mastered: Fulllært
patterns.growing: Í vinnslu
patterns.new: Ekki hafið

progress.title: Framvinda
progress.power-how: Mynstur er fulllært þegar þú hefur munað allar fimm setningar þess í nokkra daga. Hærri stig gefa meiri kraft.
progress.mastered: Fulllærð mynstur
progress.units: Köflum lokið
progress.of: "{{done}} af {{total}}"
progress.days: Síðustu 30 dagar
progress.streak_one: "{{count}} dagur í röð"
progress.streak_other: "{{count}} dagar í röð"
progress.studied: "Æfingadagar: {{number}}"

paywall.title: Opnaðu allt námskeiðið
paywall.levels: Allir kaflar, frá A1 til C2
paywall.routes: Öll tungumál, í hvaða átt sem er
paywall.offline: Án nettengingar, auglýsinga og innskráningar
paywall.plan: Premium, ársáskrift
paywall.price: "{{price}} á ári"
paywall.trial_one: Ókeypis í {{count}} dag, síðan {{price}} á ári.
paywall.trial_other: Ókeypis í {{count}} daga, síðan {{price}} á ári.
paywall.renewal: Áskriftin endurnýjast árlega þar til þú segir henni upp. Til að komast hjá gjaldi þarftu að segja henni upp á reikningnum þínum í versluninni minnst 24 klukkustundum áður en árinu eða prufutímanum lýkur.
paywall.unavailable: Verð ekki tiltækt
paywall.buy: Kaupa
paywall.restore: Endurheimta kaup
paywall.manage: Stjórna áskrift
paywall.nothing: Engin virk áskrift fannst
paywall.pending: Kaupin bíða samþykkis. Premium opnast um leið og verslunin staðfestir þau.
paywall.failed: Verslunin gat ekki lokið aðgerðinni.
paywall.active: Premium er virkt
paywall.privacy: Persónuverndarstefna
paywall.terms: Notkunarskilmálar

settings.title: Stillingar
settings.routes: Tungumálin þín
settings.routes-note: Framvindan er vistuð sérstaklega fyrir hvert tungumálapar.
settings.add-route: Bæta við tungumálum
settings.level: Upphafsstig
settings.theme: Útlit
settings.theme.light: Ljóst
settings.theme.dark: Dökkt
settings.theme.colourful: Litríkt
settings.learning: Nám
settings.speaking: Talæfingar
settings.readings: Framburður fyrir ofan orð
settings.typing: Skrifa vel lærðar setningar í upprifjun
settings.listening: Hlustunaræfingar í upprifjun
settings.tile-speech: Lesa spjald upp þegar ýtt er á það
settings.rate: Talhraði
settings.slower: Hægar
settings.faster: Hraðar
settings.data: Gögnin þín
settings.reset: Núllstilla framvindu
settings.reset-ask: Núllstilla framvindu í þessum tungumálum?
settings.reset-note: Köflum, upprifjunum og orðum verður eytt. Ekki er hægt að afturkalla það.

objections.title: Svör sem þú telur rétt
objections.note: Þau eru aðeins í þessu tæki nema þú flytjir þau út.
objections.export: Flytja listann út
objections.clear: Hreinsa listann

backup.export: Flytja út öryggisafrit
backup.import: Flytja inn öryggisafrit
backup.anki: Flytja út setningar fyrir Anki
backup.ask: Skipta framvindunni út fyrir þetta afrit?
backup.made: Vistað {{date}}
backup.summary: "Köflum lokið: {{units}} · Atriði í upprifjun: {{items}}"
backup.warning: Allri framvindu í þessu tæki verður skipt út. Premium fylgir ekki öryggisafriti.
backup.confirm: Skipta út
backup.done: Öryggisafrit flutt inn.
backup.cut-off: Afritið er skemmt eða í það vantar gögn. Engu var breytt.
backup.foreign: Skráin er ekki öryggisafrit úr þessu appi. Engu var breytt.
backup.newer: Afritið er úr nýrri útgáfu. Uppfærðu appið fyrst. Engu var breytt.
backup.too-large: Skráin er stærri en 20 MB og getur því ekki verið öryggisafrit. Engu var breytt.
backup.failed: Ekki tókst að opna eða vista skrána.

about.title: Um appið
about.version: Útgáfa {{version}}
about.privacy: Persónuvernd
about.privacy-text: Hér er engin innskráning, engar auglýsingar og engar notkunarmælingar. Framvinda þín og upptökur eru aðeins í þessu tæki og fara ekki í skýjaafrit. Til að færa framvinduna skaltu flytja út öryggisafrit í stillingunum.
about.course: Hvernig námskeiðið varð til
about.course-text: Mállíkön sem byggjast á gervigreind sömdu námskeiðið og fóru yfir það. Enginn móðurmálshafi hefur lesið það yfir, svo að í því geta leynst villur.
about.checked: Hversu vel hvert tungumál hefur verið yfirfarið
about.reviews: "Óháðar yfirferðir mállíkana: {{number}}"
about.blind-solve: Annað mállíkan leysti úrtak af æfingunum án þess að sjá svörin.
about.spelled: Stafsetningin var borin saman við orðabók.
about.not-spelled: Engin áreiðanleg orðabók var tiltæk til að athuga stafsetninguna.
about.least-checked: "Þessi tungumál eru minnst yfirfarin: {{languages}}"
about.licences: Leyfi
about.licences-text: Námsefnið var samið fyrir appið. Appið er byggt á þessum opna hugbúnaði.

storage.save-failed: Ekki tókst að vista framvinduna. Losaðu pláss og reyndu aftur.
storage.blocked: Vafrinn leyfir ekki vistun, svo að framvindan glatast þegar þú lokar honum.
storage.damaged: Hluti vistaðrar framvindu er skemmdur
storage.damaged-text: Þú getur haldið áfram með það sem enn er læsilegt eða byrjað upp á nýtt. Engu hefur verið eytt.
storage.keep: Halda því sem er læsilegt
storage.reset-keep-route: Núllstilla en halda tungumálum
storage.reset-all: Núllstilla allt
storage.newer: Framvindan var vistuð í nýrri útgáfu appsins. Uppfærðu appið til að halda áfram. Engu var breytt.

error.title: Eitthvað fór úrskeiðis
error.text: Vistuð framvinda er óhult.
error.not-found: Þessi síða er ekki til.
error.pack: Ekki tókst að hlaða þessu tungumáli.
