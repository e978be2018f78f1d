action.continue: Gaan voort
action.back: Terug
action.close: Maak toe
action.cancel: Kanselleer
action.retry: Probeer weer
action.skip: Slaan oor
action.start: Begin
action.listen: Luister
action.listen-slowly: Speel stadig
action.clear-search: Vee soektog uit
action.home: Terug na die leerpad
state.loading: Laai tans…
state.no-results: Niks gevind nie. Probeer ’n ander spelling.

role.subject: Onderwerp
role.verb: Werkwoord
role.object: Voorwerp
role.complement: Aanvulling
role.time: Tyd
role.place: Plek
role.receiver: Ontvanger
role.topic: Tema
role.experiencer: Betrokkene
role.manner: Hoe of hoekom
role.link: Verbinding
role.other: Ander

context.by: "{{who}} praat"
context.to: met {{who}}
context.about: oor {{who}}
context.female: "{{name}} (v)"
context.male: "{{name}} (m)"
context.a-man: ’n man
context.a-woman: ’n vrou
context.men: ’n paar mans
context.women: ’n paar vroue
context.a-group: ’n groep
context.familiar: informeel
context.polite: beleef
context.inclusive: “ons” sluit die hoorder in
context.exclusive: “ons” sonder die hoorder

gloss.here: "{{literal}}, hier: {{sense}}"
why.now.first: Hier kom dié deel eerste.
why.now.last: Hier kom dié deel laaste.
why.now.after: Hier kom dié deel ná {{phrase}}.
why.usual.first: Meestal kom dit eerste.
why.usual.last: Meestal kom dit laaste.
why.usual.after: Meestal kom dit ná {{phrase}}.

route.title: Maak van woorde sinne
route.source: Ek praat
route.target: Ek leer
route.search: Soek tale
route.same: Kies twee verskillende tale om voort te gaan.

level.title: Waar wil jy begin?
level.skipping: Vroeëre vlakke word as oorgeslaan gemerk. Jy kan hulle steeds doen.
level.start: Begin by {{level}}
level.A1.name: Beginner
level.A1.can: Ek kan eenvoudige dinge oor myself en my daaglikse lewe sê.
level.A2.name: Basies
level.A2.can: Ek kan oor die verlede praat, planne maak en redes gee.
level.B1.name: Middelvlak
level.B1.can: Ek kan idees verbind, voorwaardes stel en oorvertel wat ander sê.
level.B2.name: Hoër middelvlak
level.B2.can: Ek kan my iets voorstel, spyt uitdruk en my saak stel.
level.C1.name: Gevorderd
level.C1.can: Ek kan ’n punt beklemtoon, ’n stelling nuanseer en onderhandel.
level.C2.name: Meesterskap
level.C2.can: Ek kan ironie, takt en ’n formele of literêre styl gebruik.

placement.offer: Onseker? Probeer vyf sinne
placement.pass: Ek weet nie
placement.result: Ons stel voor jy begin by {{level}}
placement.score: "Regte antwoorde: {{right}} uit {{total}}"
placement.other: Kies ’n ander vlak

path.power: Sinsboukrag
path.due: om te hersien
path.growing: "Patrone op pad: {{number}}"
path.level-share: "{{level}}-patrone bemeester: {{done}} uit {{total}}"
path.resume: Gaan voort · stap {{step}} van {{total}}
path.free-units: Die eerste drie A1-eenhede is gratis.
path.show-free: Wys hulle
path.change-route: Verander tale

status.locked: Gesluit
status.premium: Premium
status.available: Beskikbaar
status.in-progress: Besig
status.completed: Voltooi
status.skipped: Oorgeslaan

unit.locked: Voltooi die vorige eenheid om hierdie een oop te sluit.
unit.leave: Stoor en gaan uit
unit.progress: Vordering
unit.review: Hersien die eenheid
unit.complete: Eenheid voltooi!
unit.level-complete: Vlak {{level}} voltooi!
unit.accuracy: Akkuraatheid
unit.sentences: Sinne
unit.words: Woorde
unit.learned: Wat jy geoefen het
unit.almost: Amper daar
unit.almost-why: Jy het {{needed}} nodig om hierdie eenheid te voltooi. Hersien nog een keer, dan sit dit vas.
unit.review-again: Hersien weer

match.title: Pas die woorde bymekaar
match.right: Dit pas.
match.wrong: Dié twee pas nie.

pattern.title: Nuwe patroon
pattern.shape: Hoe dit gebou word
pattern.example: Voorbeeld

build.title: Bou die sin
build.answer: Jou antwoord
build.bank: Kaartjies
build.check: Kontroleer
build.hint: Wenk
build.hint-step: Wenk {{step}} van 3
build.hint-role: "Volgende kom: {{role}}"
build.hint-placed: Die volgende kaartjie is {{word}}.
build.hint-done: Niks ontbreek nie. Kontroleer jou antwoord.
build.hint-extra: Die sin eindig voor {{word}}.
build.right: Reg!
build.wrong: Nie heeltemal nie
build.wrong-at: Kyk na posisie {{position}}.
build.missing: Daar kort nog iets.
build.tries: "Kanse oor: {{number}}"
build.solution: Hier is die oplossing
build.placed: "{{word}} is geplaas."
build.removed: "{{word}} is verwyder."
build.insert: Voeg voor {{word}} in
build.tip: Hou jou vinger op ’n kaartjie om die betekenis te sien. Tik tussen twee kaartjies om een daar in te voeg.
build.object: My antwoord was reg
build.objected: Aangeteken. Hierdie antwoord sal nie teen jou tel nie, en dit word in Instellings gelys.

type.title: Tik die sin
type.by-reading: Jy kan dit ook in Latynse letters tik.
type.show-tiles: Wys kaartjies
type.accents: "Let op die spelling: {{word}}"
type.other-form: "{{typed}} is ’n ander vorm. Kyk na die tekens op die letters."
type.other-word: Hierdie sin gebruik ’n ander woord as {{typed}}, dus is jou antwoord nie nagesien nie. Probeer weer, of wys die kaartjies.

listen.title: Bou wat jy hoor
listen.cannot: Kan nie nou luister nie

find.title: "Tik op hierdie deel: {{role}}"

xray.button: X-straal
xray.title: X-straal van die sin
xray.meaning: Betekenis
xray.why: Hoekom hier
xray.unsaid: Goed om te weet
xray.also: Ook reg
xray.more: Wys meer
xray.clause.main: Hoofsin
xray.clause.adverbial: Bysin
xray.clause.relative: Beskrywende bysin

word.form: Woordeboekvorm
word.sentences: Sinne met hierdie woord

correct.title: Tik op die fout
correct.choose: Kies wat daar hoort
correct.not-here: Daardie deel is reg. Kyk weer.

story.title: Storie
story.tip: Tik op ’n sin vir die vertaling en X-straal.
story.question: Vraag {{number}} van {{total}}
story.translate: Wys vertaling
story.reread: Lees weer die storie

speak.title: Sê dit hardop
speak.record: Neem op
speak.stop: Stop
speak.play: Speel terug
speak.recording: Neem tans op… tot 15 sekondes
speak.private: Jou opname bly op hierdie toestel en word uitgevee wanneer jy die app verlaat.
speak.reason: Met die mikrofoon kan jy ’n sin opneem en na jouself luister. Opnames verlaat nooit jou toestel nie.
speak.denied: Die mikrofoon is af
speak.open-settings: Maak instellings oop
speak.browser-steps: Laat die mikrofoon in jou blaaier se instellings vir hierdie webwerf toe, en probeer dan weer.
speak.failed: Die opname het nie gewerk nie. Probeer weer.
speak.no-voice: Hierdie toestel het nie ’n stem vir dié taal nie. Jy kan een in die teks-na-spraak-instellings byvoeg.

review.title: Hersiening
review.empty: Niks om te hersien nie — volgende hersiening om {{time}}
review.none-yet: Nog niks om te hersien nie. Wat jy in ’n eenheid leer, kom hier terug.
review.weakest: Oefen jou swakste patrone
review.done: Klaar hersien!
review.remaining: "Nog oor: {{number}}"
review.more: Hou aan

words.title: Woorde
words.search: Soek woorde
words.empty: Die woorde wat jy leer, word hier versamel.
words.first-unit: Begin die eerste eenheid
words.strength: Sterkte {{box}} uit 5
words.due-now: Hersien nou
words.due: "Volgende hersiening: {{date}}"

patterns.title: Patrone
patterns.search: Soek patrone
patterns.practice: Oefen dit
patterns.mastered: Bemeester
patterns.growing: Op pad
patterns.new: Nog nie begin nie

progress.title: Vordering
progress.power-how: ’n Patroon is bemeester sodra jy al vyf sy sinne oor verskeie dae onthou het. Hoër vlakke gee meer krag.
progress.mastered: Patrone bemeester
progress.units: Eenhede voltooi
progress.of: "{{done}} uit {{total}}"
progress.days: Afgelope 30 dae
progress.streak_one: "{{count}} dag agtereen"
progress.streak_other: "{{count}} dae agtereen"
progress.studied: "Dae geoefen: {{number}}"

paywall.title: Ontsluit die hele kursus
paywall.levels: Elke eenheid, van A1 tot C2
paywall.routes: Elke taal, in enige rigting
paywall.offline: Vanlyn, sonder advertensies of ’n rekening
paywall.plan: Premium, jaarliks
paywall.price: "{{price}} per jaar"
paywall.trial_one: "{{count}} dag gratis, daarna {{price}} per jaar."
paywall.trial_other: "{{count}} dae gratis, daarna {{price}} per jaar."
paywall.renewal: Die intekening word elke jaar hernu totdat jy dit kanselleer. Om ’n heffing te vermy, moet jy minstens 24 uur voor die einde van die jaar of die proeftydperk in jou winkelrekening kanselleer.
paywall.unavailable: Prys nie beskikbaar nie
paywall.buy: Koop
paywall.restore: Herstel aankoop
paywall.manage: Bestuur intekening
paywall.nothing: Geen aktiewe intekening gevind nie
paywall.pending: Jou aankoop wag op goedkeuring. Premium word ontsluit sodra die winkel dit bevestig.
paywall.failed: Die winkel kon dit nie voltooi nie.
paywall.active: Premium is aktief
paywall.privacy: Privaatheidsbeleid
paywall.terms: Gebruiksvoorwaardes

settings.title: Instellings
settings.routes: Jou tale
settings.routes-note: Elke taalpaar hou sy eie vordering.
settings.add-route: Voeg tale by
settings.level: Beginvlak
settings.theme: Tema
settings.theme.light: Lig
settings.theme.dark: Donker
settings.theme.colourful: Kleurvol
settings.learning: Leer
settings.speaking: Praatoefeninge
settings.readings: Uitspraak bo woorde
settings.typing: Tik bekende sinne in Hersiening
settings.listening: Luisteroefeninge in Hersiening
settings.tile-speech: Lees ’n kaartjie voor as jy daarop tik
settings.rate: Spreektempo
settings.slower: Stadiger
settings.faster: Vinniger
settings.data: Jou data
settings.reset: Stel vordering terug
settings.reset-ask: Stel jou vordering vir hierdie tale terug?
settings.reset-note: Hul eenhede, hersienings en woorde sal uitgevee word. Dit kan nie ongedaan gemaak word nie.

objections.title: Antwoorde wat jy dink reg was
objections.note: Hulle bly op hierdie toestel, tensy jy hulle uitvoer.
objections.export: Voer hierdie lys uit
objections.clear: Vee hierdie lys uit

backup.export: Voer ’n rugsteun uit
backup.import: Voer ’n rugsteun in
backup.anki: Voer sinne vir Anki uit
backup.ask: Vervang jou vordering met hierdie rugsteun?
backup.made: Gestoor op {{date}}
backup.summary: "Eenhede voltooi: {{units}} · Items om te hersien: {{items}}"
backup.warning: Alle vordering op hierdie toestel sal vervang word. ’n Rugsteun sluit nie Premium in nie.
backup.confirm: Vervang
backup.done: Rugsteun is ingevoer.
backup.cut-off: Hierdie rugsteun is onvolledig of beskadig. Niks is verander nie.
backup.foreign: Hierdie lêer is nie ’n rugsteun van dié app nie. Niks is verander nie.
backup.newer: Hierdie rugsteun kom van ’n nuwer weergawe. Dateer eers die app op. Niks is verander nie.
backup.too-large: Hierdie lêer is groter as 20 MB en kan dus nie ’n rugsteun wees nie. Niks is verander nie.
backup.failed: Die lêer kon nie oopgemaak of gestoor word nie.

about.title: Oor die app
about.version: Weergawe {{version}}
about.privacy: Privaatheid
about.privacy-text: Daar is geen rekening, advertensies of gebruiksontleding nie. Jou vordering en opnames bly op hierdie toestel en word nie in die wolk gerugsteun nie. Voer in Instellings ’n rugsteun uit om jou vordering oor te dra.
about.course: Hoe die kursus gemaak is
about.course-text: Die kursus is deur KI-taalmodelle geskryf en nagegaan. Geen moedertaalspreker het dit nagegaan nie, dus kan dit foute bevat.
about.checked: Hoe deeglik elke taal nagegaan is
about.reviews: "Onafhanklike kontroles deur modelle: {{number}}"
about.blind-solve: ’n Ander model het ’n steekproef van die oefeninge gedoen sonder om die antwoorde te sien.
about.spelled: Die spelling is met ’n woordeboek nagegaan.
about.not-spelled: Daar was geen betroubare woordeboek om die spelling mee na te gaan nie.
about.least-checked: "Hierdie tale is die minste nagegaan: {{languages}}"
about.licences: Lisensies
about.licences-text: Die kursusteks is die app se eie. Die app is met hierdie oopbronwerke gebou.

storage.save-failed: Jou vordering kon nie gestoor word nie. Maak spasie oop en probeer dan weer.
storage.blocked: Hierdie blaaier blokkeer berging, dus sal jou vordering verlore gaan wanneer jy dit toemaak.
storage.damaged: ’n Deel van jou gestoorde vordering is beskadig
storage.damaged-text: Jy kan voortgaan met alles wat nog leesbaar is, of oor begin. Niks is uitgevee nie.
storage.keep: Hou wat leesbaar is
storage.reset-keep-route: Stel terug, maar hou my tale
storage.reset-all: Stel alles terug
storage.newer: Jou vordering is deur ’n nuwer weergawe van die app gestoor. Dateer die app op om voort te gaan. Niks is verander nie.

error.title: Iets het skeefgeloop
error.text: Jou gestoorde vordering is veilig.
error.not-found: Hierdie bladsy bestaan nie.
error.pack: Hierdie taal kon nie gelaai word nie.
