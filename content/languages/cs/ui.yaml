action.continue: Pokračovat
action.back: Zpět
action.close: Zavřít
action.cancel: Zrušit
action.retry: Zkusit znovu
action.skip: Přeskočit
action.start: Začít
action.listen: Přehrát
action.listen-slowly: Přehrát pomalu
action.clear-search: Vymazat hledání
action.home: Zpět na kurz
state.loading: Načítání…
state.no-results: Nic jsme nenašli. Zkuste to napsat jinak.

role.subject: Podmět
role.verb: Sloveso
role.object: Předmět
role.complement: Jmenná část
role.time: Čas
role.place: Místo
role.receiver: Příjemce
role.topic: Téma
role.experiencer: Koho se týká
role.manner: Jak či proč
role.link: Spojka
role.other: Ostatní

context.by: "mluví: {{who}}"
context.to: "poslouchá: {{who}}"
context.about: "o kom: {{who}}"
context.female: "{{name}} (ž)"
context.male: "{{name}} (m)"
context.a-man: muž
context.a-woman: žena
context.men: muži
context.women: ženy
context.a-group: skupina
context.familiar: tykání
context.polite: vykání
context.inclusive: „my“ včetně posluchače
context.exclusive: „my“ bez posluchače

gloss.here: "{{literal}}, zde: {{sense}}"
why.now.first: Tady stojí tato část na začátku.
why.now.last: Tady stojí tato část na konci.
why.now.after: Tady stojí tato část za výrazem {{phrase}}.
why.usual.first: Častěji bývá na začátku.
why.usual.last: Častěji bývá na konci.
why.usual.after: Častěji bývá za výrazem {{phrase}}.

route.title: Skládejte ze slov věty
route.source: Můj jazyk
route.target: Jazyk, který se učím
route.search: Hledat jazyk
route.same: Vyberte dva různé jazyky.

level.title: Kde chcete začít?
level.skipping: Nižší úrovně se označí jako přeskočené. I tak si je můžete projít.
level.start: Začít od {{level}}
level.A1.name: Začátečník
level.A1.can: Umím říct jednoduché věci o sobě a o běžném životě.
level.A2.name: Mírně pokročilý
level.A2.can: Umím mluvit o minulosti, plánovat a uvádět důvody.
level.B1.name: Středně pokročilý
level.B1.can: Umím spojovat myšlenky, klást podmínky a tlumočit, co říkají druzí.
level.B2.name: Více pokročilý
level.B2.can: Umím vyjádřit představy i lítost a obhájit svůj názor.
level.C1.name: Velmi pokročilý
level.C1.can: Umím něco zdůraznit, upřesnit tvrzení a vyjednávat.
level.C2.name: Mistr
level.C2.can: Ovládám ironii, takt i formální a knižní styl.

placement.offer: Nevíte? Zkuste pět vět
placement.pass: Nevím
placement.result: Doporučujeme začít od {{level}}
placement.score: "Správné odpovědi: {{right}} z {{total}}"
placement.other: Vybrat jinou úroveň

path.power: Síla ve stavbě vět
path.due: k zopakování
path.growing: "Rozpracované vzorce: {{number}}"
path.level-share: "Zvládnuté vzorce {{level}}: {{done}} z {{total}}"
path.resume: Pokračovat · krok {{step}} z {{total}}
path.free-units: První tři lekce úrovně A1 jsou zdarma.
path.show-free: Zobrazit
path.change-route: Změnit jazyky

status.locked: Zamčeno
status.premium: Premium
status.available: Dostupné
status.in-progress: Rozpracováno
status.completed: Dokončeno
status.skipped: Přeskočeno

unit.locked: Tato lekce se otevře, až dokončíte předchozí.
unit.leave: Uložit a odejít
unit.progress: Průběh
unit.review: Opakování lekce
unit.complete: Lekce dokončena!
unit.level-complete: Úroveň {{level}} dokončena!
unit.accuracy: Úspěšnost
unit.sentences: Věty
unit.words: Slova
unit.learned: Co jste si procvičili
unit.almost: Už to skoro je
unit.almost-why: K dokončení lekce potřebujete {{needed}}. Ještě jedno opakování vám pomůže látku upevnit.
unit.review-again: Znovu zopakovat

match.title: Spojte slova do dvojic
match.right: Spojeno.
match.wrong: Tato dvě slova k sobě nepatří.

pattern.title: Nový větný vzorec
pattern.shape: Jak se tvoří
pattern.example: Příklad

build.title: Sestavte větu
build.answer: Vaše odpověď
build.bank: Kartičky
build.check: Ověřit
build.hint: Nápověda
build.hint-step: Nápověda {{step}} ze 3
build.hint-role: "Následuje: {{role}}"
build.hint-placed: Další kartička je {{word}}.
build.hint-done: Nic nechybí. Ověřte svou odpověď.
build.hint-extra: Věta končí před kartičkou {{word}}.
build.right: Správně!
build.wrong: Ještě to není ono
build.wrong-at: Podívejte se na pozici {{position}}.
build.missing: Ještě něco chybí.
build.tries: "Zbývající pokusy: {{number}}"
build.solution: Tady je řešení
build.placed: Přidáno {{word}}.
build.removed: Odebráno {{word}}.
build.insert: Vložit před {{word}}
build.tip: Podržením kartičky zobrazíte její význam. Klepnutím mezi dvě kartičky tam vložíte další.
build.object: Moje odpověď byla správná
build.objected: Zaznamenáno. Tato odpověď se nebude počítat jako chyba a najdete ji v Nastavení.

type.title: Napište větu
type.by-reading: Můžete ji napsat i latinkou.
type.show-tiles: Ukázat kartičky
type.accents: "Pozor na pravopis: {{word}}"
type.other-form: "{{typed}} je jiný tvar. Všimněte si znamének u písmen."
type.other-word: V této větě je jiné slovo než {{typed}}, proto se odpověď nehodnotila. Zkuste to znovu, nebo si zobrazte kartičky.

listen.title: Sestavte, co slyšíte
listen.cannot: Teď nemohu poslouchat

find.title: "Klepněte na tuto část: {{role}}"

xray.button: Rentgen
xray.title: Rentgen věty
xray.meaning: Význam
xray.why: Proč právě tady
xray.unsaid: Dobré vědět
xray.also: Také správně
xray.more: Zobrazit více
xray.clause.main: Hlavní věta
xray.clause.adverbial: Vedlejší věta
xray.clause.relative: Vztažná věta

word.form: Základní tvar
word.sentences: Věty s tímto slovem

correct.title: Klepněte na chybu
correct.choose: Vyberte, co tam patří
correct.not-here: Tato část je v pořádku. Hledejte dál.

story.title: Příběh
story.tip: Klepnutím na větu zobrazíte její překlad a rentgen.
story.question: Otázka {{number}} z {{total}}
story.translate: Zobrazit překlad
story.reread: Přečíst příběh znovu

speak.title: Řekněte to nahlas
speak.record: Nahrát
speak.stop: Zastavit
speak.play: Přehrát
speak.recording: Nahrávání… nejvýše 15 sekund
speak.private: Nahrávka zůstává v tomto zařízení a po opuštění aplikace se smaže.
speak.reason: Díky mikrofonu si můžete větu nahrát a poslechnout. Nahrávky nikdy neopustí vaše zařízení.
speak.denied: Mikrofon je vypnutý
speak.open-settings: Otevřít nastavení
speak.browser-steps: V nastavení prohlížeče povolte tomuto webu mikrofon a zkuste to znovu.
speak.failed: Nahrávání se nezdařilo. Zkuste to znovu.
speak.no-voice: Toto zařízení nemá pro tento jazyk hlas. Můžete ho přidat v nastavení převodu textu na řeč.

review.title: Opakování
review.empty: "Teď není co opakovat. Příští opakování: {{time}}"
review.none-yet: Zatím není co opakovat. Co se v lekcích naučíte, objeví se tady.
review.weakest: Procvičit nejslabší vzorce
review.done: Zopakováno!
review.remaining: "Ještě zbývá: {{number}}"
review.more: Pokračovat

words.title: Slova
words.search: Hledat slova
words.empty: Tady budou přibývat slova, která se naučíte.
words.first-unit: Začít první lekci
words.strength: Znalost {{box}} z 5
words.due-now: K zopakování
words.due: "Příští opakování: {{date}}"

patterns.title: Vzorce
patterns.search: Hledat vzorce
patterns.practice: Procvičit
patterns.mastered: Zvládnuto
patterns.growing: Rozpracováno
patterns.new: Nezahájeno

progress.title: Pokrok
progress.power-how: Vzorec je zvládnutý, když si v průběhu několika dní vybavíte všech jeho pět vět. Vyšší úrovně přidávají více síly.
progress.mastered: Zvládnuté vzorce
progress.units: Dokončené lekce
progress.of: "{{done}} z {{total}}"
progress.days: Posledních 30 dní
progress.streak_one: "{{count}} den v řadě"
progress.streak_few: "{{count}} dny v řadě"
progress.streak_many: "{{count}} dne v řadě"
progress.streak_other: "{{count}} dní v řadě"
progress.studied: "Dny s procvičováním: {{number}}"

paywall.title: Odemkněte celý kurz
paywall.levels: Všechny lekce od A1 po C2
paywall.routes: Všechny jazyky v libovolném směru
paywall.offline: Bez internetu, bez reklam a bez účtu
paywall.plan: Premium na rok
paywall.price: "{{price}} ročně"
paywall.trial_one: "{{count}} den zdarma, potom {{price}} ročně."
paywall.trial_few: "{{count}} dny zdarma, potom {{price}} ročně."
paywall.trial_many: "{{count}} dne zdarma, potom {{price}} ročně."
paywall.trial_other: "{{count}} dní zdarma, potom {{price}} ročně."
paywall.renewal: Předplatné se každý rok obnovuje, dokud ho nezrušíte. Nechcete-li platit, zrušte ho ve svém účtu v obchodě nejpozději 24 hodin před koncem ročního nebo zkušebního období.
paywall.unavailable: Cena není k dispozici
paywall.buy: Koupit
paywall.restore: Obnovit nákup
paywall.manage: Spravovat předplatné
paywall.nothing: Nenašli jsme žádné aktivní předplatné
paywall.pending: Váš nákup čeká na schválení. Premium se odemkne, jakmile ho obchod potvrdí.
paywall.failed: Obchod nemohl požadavek dokončit.
paywall.active: Premium je aktivní
paywall.privacy: Zásady ochrany soukromí
paywall.terms: Podmínky používání

settings.title: Nastavení
settings.routes: Vaše jazyky
settings.routes-note: Pokrok se ukládá pro každou dvojici jazyků zvlášť.
settings.add-route: Přidat jazyky
settings.level: Počáteční úroveň
settings.theme: Vzhled
settings.theme.light: Světlý
settings.theme.dark: Tmavý
settings.theme.colourful: Barevný
settings.learning: Učení
settings.speaking: Nácvik mluvení
settings.readings: Výslovnost nad slovy
settings.typing: Dobře známé věty v Opakování psát
settings.listening: Poslechová cvičení v Opakování
settings.tile-speech: Po klepnutí kartičku vyslovit
settings.rate: Rychlost řeči
settings.slower: Pomaleji
settings.faster: Rychleji
settings.data: Vaše data
settings.reset: Vymazat pokrok
settings.reset-ask: Vymazat pokrok u těchto jazyků?
settings.reset-note: Jejich lekce, opakování i slova se vymažou. Tuto akci nelze vrátit.

objections.title: Odpovědi, které považujete za správné
objections.note: Zůstávají v tomto zařízení, pokud je neexportujete.
objections.export: Exportovat seznam
objections.clear: Vymazat seznam

backup.export: Exportovat zálohu
backup.import: Importovat zálohu
backup.anki: Exportovat věty pro Anki
backup.ask: Nahradit dosavadní pokrok touto zálohou?
backup.made: Uloženo {{date}}
backup.summary: "Dokončené lekce: {{units}} · Položky k opakování: {{items}}"
backup.warning: Veškerý pokrok v tomto zařízení bude nahrazen. Záloha nezahrnuje Premium.
backup.confirm: Nahradit
backup.done: Záloha byla importována.
backup.cut-off: Tato záloha je neúplná nebo poškozená. Nic se nezměnilo.
backup.foreign: Tento soubor není zálohou z této aplikace. Nic se nezměnilo.
backup.newer: Tato záloha pochází z novější verze. Nejdřív aplikaci aktualizujte. Nic se nezměnilo.
backup.too-large: Tento soubor má více než 20 MB, takže to nemůže být záloha. Nic se nezměnilo.
backup.failed: Soubor se nepodařilo otevřít nebo uložit.

about.title: O aplikaci
about.version: Verze {{version}}
about.privacy: Soukromí
about.privacy-text: Aplikace nemá účty, reklamy ani analytiku. Váš pokrok a nahrávky zůstávají v tomto zařízení a nezálohují se do cloudu. Chcete-li pokrok přenést, exportujte v Nastavení zálohu.
about.course: Jak kurz vznikl
about.course-text: Kurz napsaly a zkontrolovaly jazykové modely umělé inteligence. Nekontroloval ho žádný rodilý mluvčí, takže může obsahovat chyby.
about.checked: Jak důkladně byly jazyky zkontrolovány
about.reviews: "Nezávislé kontroly modelem: {{number}}"
about.blind-solve: Jiný model vyřešil vzorek cvičení, aniž viděl odpovědi.
about.spelled: Pravopis byl ověřen podle slovníku.
about.not-spelled: Pravopis nebylo možné ověřit žádným spolehlivým slovníkem.
about.least-checked: "Nejméně zkontrolované jsou tyto jazyky: {{languages}}"
about.licences: Licence
about.licences-text: Texty kurzu vznikly přímo pro tuto aplikaci. Aplikace využívá tato díla s otevřeným zdrojovým kódem.

storage.save-failed: Pokrok se nepodařilo uložit. Uvolněte místo a zkuste to znovu.
storage.blocked: Tento prohlížeč blokuje úložiště, takže po jeho zavření o svůj pokrok přijdete.
storage.damaged: Část uloženého pokroku je poškozená
storage.damaged-text: Můžete pokračovat se vším, co lze ještě přečíst, nebo začít znovu. Nic nebylo vymazáno.
storage.keep: Ponechat, co lze přečíst
storage.reset-keep-route: Vymazat, ale ponechat jazyky
storage.reset-all: Vymazat vše
storage.newer: Váš pokrok uložila novější verze aplikace. Chcete-li pokračovat, aktualizujte ji. Nic se nezměnilo.

error.title: Něco se pokazilo
error.text: Váš uložený pokrok je v bezpečí.
error.not-found: Tato stránka neexistuje.
error.pack: Tento jazyk se nepodařilo načíst.
