action.continue: Jatka
action.back: Takaisin
action.close: Sulje
action.cancel: Peruuta
action.retry: Yritä uudelleen
action.skip: Ohita
action.start: Aloita
action.listen: Kuuntele
action.listen-slowly: Kuuntele hitaasti
action.clear-search: Tyhjennä haku
action.home: Takaisin polulle
state.loading: Ladataan…
state.no-results: Ei tuloksia. Kokeile toista kirjoitusasua.

role.subject: Subjekti
role.verb: Verbi
role.object: Objekti
role.complement: Predikatiivi
role.time: Aika
role.place: Paikka
role.receiver: Vastaanottaja
role.topic: Aihe
role.experiencer: Kokija
role.manner: Tapa tai syy
role.link: Sidesana
role.other: Muu

context.by: "puhuja: {{who}}"
context.to: "kuulija: {{who}}"
context.about: "puheena: {{who}}"
context.female: "{{name}} (n)"
context.male: "{{name}} (m)"
context.a-man: mies
context.a-woman: nainen
context.men: miehiä
context.women: naisia
context.a-group: ryhmä
context.familiar: tuttavallinen
context.polite: kohtelias
context.inclusive: ”me” sisältää kuulijan
context.exclusive: ”me” ilman kuulijaa

gloss.here: "{{literal}}, tässä: {{sense}}"
why.now.first: Tässä tämä osa on ensimmäisenä.
why.now.last: Tässä tämä osa on viimeisenä.
why.now.after: Tässä tätä osaa edeltää {{phrase}}.
why.usual.first: Useammin se on ensimmäisenä.
why.usual.last: Useammin se on viimeisenä.
why.usual.after: Useammin sitä edeltää {{phrase}}.

route.title: Tee sanoista lauseita
route.source: Oma kieleni
route.target: Opiskeltava kieli
route.search: Hae kieliä
route.same: Jatka valitsemalla kaksi eri kieltä.

level.title: Mistä haluat aloittaa?
level.skipping: Aiemmat tasot merkitään ohitetuiksi. Voit silti harjoitella niitä.
level.start: Aloita tasolta {{level}}
level.A1.name: Alkeet
level.A1.can: Osaan kertoa yksinkertaisia asioita itsestäni ja arjestani.
level.A2.name: Perustaso
level.A2.can: Osaan puhua menneestä, tehdä suunnitelmia ja kertoa syitä.
level.B1.name: Keskitaso
level.B1.can: Osaan yhdistää ajatuksia, asettaa ehtoja ja kertoa, mitä muut sanovat.
level.B2.name: Ylempi keskitaso
level.B2.can: Osaan kuvitella, jossitella ja perustella kantani.
level.C1.name: Edistynyt
level.C1.can: Osaan korostaa asioita, esittää varauksia ja neuvotella.
level.C2.name: Mestaritaso
level.C2.can: Hallitsen ironian, tahdikkuuden sekä virallisen ja kirjallisen tyylin.

placement.offer: Etkö ole varma? Kokeile viittä lausetta
placement.pass: En tiedä
placement.result: Suosittelemme aloittamaan tasolta {{level}}
placement.score: "Oikeita vastauksia: {{right}}/{{total}}"
placement.other: Valitse toinen taso

path.power: Lauseenrakennusvoima
path.due: kerrattavana
path.growing: "Rakenteita työn alla: {{number}}"
path.level-share: "Tason {{level}} rakenteita hallussa: {{done}}/{{total}}"
path.resume: Jatka · vaihe {{step}}/{{total}}
path.free-units: Tason A1 kolme ensimmäistä jaksoa ovat maksuttomia.
path.show-free: Näytä ne
path.change-route: Vaihda kielet

status.locked: Lukittu
status.premium: Premium
status.available: Avoinna
status.in-progress: Kesken
status.completed: Suoritettu
status.skipped: Ohitettu

unit.locked: Tämä jakso avautuu, kun suoritat edellisen.
unit.leave: Tallenna ja poistu
unit.progress: Edistyminen
unit.review: Jakson kertaus
unit.complete: Jakso suoritettu!
unit.level-complete: Taso {{level}} suoritettu!
unit.accuracy: Tarkkuus
unit.sentences: Lauseet
unit.words: Sanat
unit.learned: Näitä harjoittelit
unit.almost: Melkein valmista
unit.almost-why: Jakson suorittamiseen tarvitaan {{needed}}. Vielä yksi kertaus auttaa muistamaan.
unit.review-again: Kertaa uudelleen

match.title: Yhdistä sanat
match.right: Pari löytyi.
match.wrong: Nämä eivät ole pari.

pattern.title: Uusi rakenne
pattern.shape: Näin se muodostetaan
pattern.example: Esimerkki

build.title: Rakenna lause
build.answer: Vastauksesi
build.bank: Palat
build.check: Tarkista
build.hint: Vihje
build.hint-step: Vihje {{step}}/3
build.hint-role: "Seuraavaksi: {{role}}"
build.hint-placed: Seuraava pala on {{word}}.
build.hint-done: Mitään ei puutu. Tarkista vastauksesi.
build.hint-extra: Lause päättyy ennen palaa {{word}}.
build.right: Oikein!
build.wrong: Ei aivan
build.wrong-at: Katso kohtaa {{position}}.
build.missing: Jotakin puuttuu vielä.
build.tries: "Yrityksiä jäljellä: {{number}}"
build.solution: Tässä on ratkaisu
build.placed: "{{word}} lisätty."
build.removed: "{{word}} poistettu."
build.insert: Lisää ennen palaa {{word}}
build.tip: Näet palan merkityksen painamalla sitä pitkään. Voit lisätä palan kahden palan väliin napauttamalla väliä.
build.object: Vastaukseni oli oikein
build.objected: Kirjattu. Vastausta ei lasketa virheeksi, ja löydät sen asetuksista.

type.title: Kirjoita lause
type.by-reading: Voit kirjoittaa myös latinalaisin kirjaimin.
type.show-tiles: Näytä palat
type.accents: "Huomaa kirjoitusasu: {{word}}"
type.other-form: "{{typed}} on eri muoto. Katso kirjainten tarkemerkkejä."
type.other-word: Tässä lauseessa on eri sana kuin {{typed}}, joten vastaustasi ei arvioitu. Yritä uudelleen tai ota palat näkyviin.

listen.title: Rakenna kuulemasi lause
listen.cannot: En voi kuunnella nyt

find.title: "Napauta tätä osaa: {{role}}"

xray.button: Röntgen
xray.title: Lauseröntgen
xray.meaning: Merkitys
xray.why: Miksi tässä
xray.unsaid: Hyvä tietää
xray.also: Myös oikein
xray.more: Näytä lisää
xray.clause.main: Päälause
xray.clause.adverbial: Sivulause
xray.clause.relative: Relatiivilause

word.form: Perusmuoto
word.sentences: Lauseita, joissa sana esiintyy

correct.title: Napauta virhettä
correct.choose: Valitse oikea vaihtoehto
correct.not-here: Tämä kohta on oikein. Katso uudelleen.

story.title: Tarina
story.tip: Napauta lausetta, niin näet käännöksen ja röntgenin.
story.question: Kysymys {{number}}/{{total}}
story.translate: Näytä käännös
story.reread: Lue tarina uudelleen

speak.title: Sano ääneen
speak.record: Äänitä
speak.stop: Lopeta
speak.play: Toista äänite
speak.recording: Äänitetään… enintään 15 sekuntia
speak.private: Äänite pysyy tällä laitteella ja poistetaan, kun poistut sovelluksesta.
speak.reason: Mikrofonilla voit äänittää lauseen ja kuunnella omaa puhettasi. Äänitteet pysyvät aina laitteellasi.
speak.denied: Mikrofoni ei ole käytössä
speak.open-settings: Avaa asetukset
speak.browser-steps: Salli mikrofoni tälle sivustolle selaimen asetuksista ja yritä uudelleen.
speak.failed: Äänitys epäonnistui. Yritä uudelleen.
speak.no-voice: Laitteessa ei ole puheääntä tälle kielelle. Voit lisätä sen laitteen tekstistä puheeksi -asetuksista.

review.title: Kertaus
review.empty: "Ei kerrattavaa – seuraava kertaus: {{time}}"
review.none-yet: Ei vielä kerrattavaa. Jaksoissa oppimasi asiat palaavat tänne.
review.weakest: Harjoittele heikoimpia rakenteitasi
review.done: Kertaus tehty!
review.remaining: "Vielä kerrattavana: {{number}}"
review.more: Jatka vielä

words.title: Sanat
words.search: Hae sanoja
words.empty: Oppimasi sanat kertyvät tänne.
words.first-unit: Aloita ensimmäinen jakso
words.strength: Osaaminen {{box}}/5
words.due-now: Kerrattavana nyt
words.due: "Seuraava kertaus: {{date}}"

patterns.title: Rakenteet
patterns.search: Hae rakenteita
patterns.practice: Harjoittele tätä
patterns.mastered: Hallussa
patterns.growing: Työn alla
patterns.new: Ei aloitettu

progress.title: Edistyminen
progress.power-how: Rakenne on hallussa, kun olet muistanut sen kaikki viisi lausetta usean päivän aikana. Ylemmät tasot tuovat enemmän voimaa.
progress.mastered: Rakenteita hallussa
progress.units: Jaksoja suoritettu
progress.of: "{{done}}/{{total}}"
progress.days: Viimeiset 30 päivää
progress.streak_one: "{{count}} päivä putkeen"
progress.streak_other: "{{count}} päivää putkeen"
progress.studied: "Harjoittelupäiviä: {{number}}"

paywall.title: Avaa koko kurssi
paywall.levels: Kaikki jaksot tasoilla A1–C2
paywall.routes: Kaikki kielet kaikkiin suuntiin
paywall.offline: Ilman verkkoyhteyttä, mainoksia ja tiliä
paywall.plan: Premium, vuositilaus
paywall.price: "{{price}} vuodessa"
paywall.trial_one: "{{count}} päivä maksutta, sitten {{price}} vuodessa."
paywall.trial_other: "{{count}} päivää maksutta, sitten {{price}} vuodessa."
paywall.renewal: Tilaus uusiutuu vuosittain, kunnes perut sen. Vältät veloituksen perumalla tilauksen sovelluskaupan tililläsi vähintään 24 tuntia ennen vuoden tai kokeilujakson päättymistä.
paywall.unavailable: Hinta ei ole saatavilla
paywall.buy: Osta
paywall.restore: Palauta ostos
paywall.manage: Hallitse tilausta
paywall.nothing: Voimassa olevaa tilausta ei löytynyt
paywall.pending: Ostoksesi odottaa hyväksyntää. Premium avautuu heti, kun sovelluskauppa vahvistaa sen.
paywall.failed: Toiminto epäonnistui sovelluskaupassa.
paywall.active: Premium on käytössä
paywall.privacy: Tietosuojakäytäntö
paywall.terms: Käyttöehdot

settings.title: Asetukset
settings.routes: Omat kielet
settings.routes-note: Kunkin kieliparin edistyminen tallentuu erikseen.
settings.add-route: Lisää kielipari
settings.level: Aloitustaso
settings.theme: Teema
settings.theme.light: Vaalea
settings.theme.dark: Tumma
settings.theme.colourful: Värikäs
settings.learning: Opiskelu
settings.speaking: Puheharjoitukset
settings.readings: Ääntämisohje sanojen yllä
settings.typing: Kirjoita tutut lauseet kertauksessa
settings.listening: Kuunteluharjoitukset kertauksessa
settings.tile-speech: Lue pala ääneen napautettaessa
settings.rate: Puhenopeus
settings.slower: Hitaammin
settings.faster: Nopeammin
settings.data: Omat tiedot
settings.reset: Nollaa edistyminen
settings.reset-ask: Nollataanko tämän kieliparin edistyminen?
settings.reset-note: Kieliparin jaksot, kertaukset ja sanat nollataan. Tätä ei voi perua.

objections.title: Oikeina pitämäsi vastaukset
objections.note: Ne pysyvät tällä laitteella, ellet vie niitä.
objections.export: Vie luettelo
objections.clear: Tyhjennä luettelo

backup.export: Vie varmuuskopio
backup.import: Tuo varmuuskopio
backup.anki: Vie lauseet Ankiin
backup.ask: Korvataanko edistymisesi tällä varmuuskopiolla?
backup.made: Tallennettu {{date}}
backup.summary: "Jaksoja suoritettu: {{units}} · Kertauskohteita: {{items}}"
backup.warning: Kaikki tämän laitteen edistymistiedot korvataan. Premium ei sisälly varmuuskopioon.
backup.confirm: Korvaa
backup.done: Varmuuskopio tuotu.
backup.cut-off: Varmuuskopio on vajaa tai vioittunut. Mitään ei muutettu.
backup.foreign: Tiedosto ei ole tämän sovelluksen varmuuskopio. Mitään ei muutettu.
backup.newer: Varmuuskopio on tehty uudemmalla versiolla. Päivitä ensin sovellus. Mitään ei muutettu.
backup.too-large: Tiedoston koko on yli 20 Mt, joten se ei voi olla varmuuskopio. Mitään ei muutettu.
backup.failed: Tiedostoa ei voitu avata tai tallentaa.

about.title: Tietoja
about.version: Versio {{version}}
about.privacy: Tietosuoja
about.privacy-text: Sovelluksessa ei ole tiliä, mainoksia eikä analytiikkaa. Edistymisesi ja äänitteesi pysyvät tällä laitteella eivätkä päädy pilvivarmuuskopioihin. Voit siirtää edistymisesi viemällä varmuuskopion asetuksissa.
about.course: Näin kurssi on tehty
about.course-text: Kurssin ovat kirjoittaneet ja tarkistaneet tekoälyyn perustuvat kielimallit. Äidinkielinen puhuja ei ole tarkistanut sitä, joten siinä voi olla virheitä.
about.checked: Miten kukin kieli on tarkistettu
about.reviews: "Riippumattomia mallin tekemiä tarkistuksia: {{number}}"
about.blind-solve: Toinen malli ratkaisi otoksen tehtävistä näkemättä vastauksia.
about.spelled: Oikeinkirjoitus on tarkistettu sanakirjan avulla.
about.not-spelled: Oikeinkirjoituksen tarkistamiseen ei ollut luotettavaa sanakirjaa.
about.least-checked: "Näitä kieliä on tarkistettu vähiten: {{languages}}"
about.licences: Lisenssit
about.licences-text: Kurssin tekstit ovat sovelluksen omia. Sovelluksessa on käytetty näitä avoimen lähdekoodin teoksia.

storage.save-failed: Edistymistäsi ei voitu tallentaa. Vapauta tilaa ja yritä uudelleen.
storage.blocked: Selain estää tallentamisen, joten edistymisesi katoaa, kun suljet sen.
storage.damaged: Osa tallennetuista tiedoista on vioittunut
storage.damaged-text: Voit jatkaa ehjillä tiedoilla tai aloittaa alusta. Mitään ei ole poistettu.
storage.keep: Säilytä ehjät tiedot
storage.reset-keep-route: Nollaa, mutta säilytä kielet
storage.reset-all: Nollaa kaikki
storage.newer: Edistymisesi on tallennettu sovelluksen uudemmalla versiolla. Jatka päivittämällä sovellus. Mitään ei muutettu.

error.title: Jokin meni vikaan
error.text: Tallennettu edistymisesi on turvassa.
error.not-found: Tätä sivua ei ole olemassa.
error.pack: Tätä kieltä ei voitu ladata.
