action.continue: Συνέχεια
action.back: Πίσω
action.close: Κλείσιμο
action.cancel: Άκυρο
action.retry: Νέα προσπάθεια
action.skip: Παράλειψη
action.start: Έναρξη
action.listen: Ακρόαση
action.listen-slowly: Αργή ακρόαση
action.clear-search: Καθαρισμός αναζήτησης
action.home: Πίσω στη διαδρομή
state.loading: Φόρτωση…
state.no-results: Δεν βρέθηκε τίποτα. Δοκιμάστε να το γράψετε αλλιώς.

role.subject: Υποκείμενο
role.verb: Ρήμα
role.object: Αντικείμενο
role.complement: Κατηγορούμενο
role.time: Χρόνος
role.place: Τόπος
role.receiver: Αποδέκτης
role.topic: Θέμα
role.experiencer: Ποιον αφορά
role.manner: Πώς ή γιατί
role.link: Σύνδεσμος
role.other: Άλλο

context.by: "μιλά: {{who}}"
context.to: "προς: {{who}}"
context.about: "για: {{who}}"
context.female: "{{name}} (γυναίκα)"
context.male: "{{name}} (άντρας)"
context.a-man: άντρας
context.a-woman: γυναίκα
context.men: άντρες
context.women: γυναίκες
context.a-group: ομάδα
context.familiar: οικείο ύφος
context.polite: ευγενικό ύφος
context.inclusive: «εμείς» μαζί με τον συνομιλητή
context.exclusive: «εμείς» χωρίς τον συνομιλητή

gloss.here: "{{literal}}, εδώ: {{sense}}"
why.now.first: Εδώ αυτό το μέρος μπαίνει πρώτο.
why.now.last: Εδώ αυτό το μέρος μπαίνει τελευταίο.
why.now.after: Εδώ αυτό το μέρος μπαίνει μετά το {{phrase}}.
why.usual.first: Συνήθως μπαίνει πρώτο.
why.usual.last: Συνήθως μπαίνει τελευταίο.
why.usual.after: Συνήθως μπαίνει μετά το {{phrase}}.

route.title: Κάντε τις λέξεις προτάσεις
route.source: Μιλάω
route.target: Μαθαίνω
route.search: Αναζήτηση γλώσσας
route.same: Επιλέξτε δύο διαφορετικές γλώσσες για να συνεχίσετε.

level.title: Από πού θέλετε να ξεκινήσετε;
level.skipping: Τα προηγούμενα επίπεδα παίρνουν την ένδειξη «Παραλείφθηκε», αλλά μένουν ανοιχτά.
level.start: Έναρξη από το {{level}}
level.A1.name: Εισαγωγικό
level.A1.can: Μπορώ να πω απλά πράγματα για μένα και την καθημερινότητα.
level.A2.name: Βασικό
level.A2.can: Μπορώ να μιλώ για το παρελθόν, να κάνω σχέδια και να εξηγώ το γιατί.
level.B1.name: Μέσο
level.B1.can: Μπορώ να συνδέω ιδέες, να θέτω όρους και να μεταφέρω τα λόγια άλλων.
level.B2.name: Ανώτερο μέσο
level.B2.can: Μπορώ να κάνω υποθέσεις, να μιλώ για όσα μετάνιωσα και να επιχειρηματολογώ.
level.C1.name: Προχωρημένο
level.C1.can: Μπορώ να δίνω έμφαση, να διατυπώνω επιφυλάξεις και να διαπραγματεύομαι.
level.C2.name: Άριστη γνώση
level.C2.can: Μπορώ να εκφράζομαι με ειρωνεία, με τακτ και σε επίσημο ή λογοτεχνικό ύφος.

placement.offer: Δεν ξέρετε; Δοκιμάστε πέντε προτάσεις
placement.pass: Δεν ξέρω
placement.result: Προτείνουμε να ξεκινήσετε από το {{level}}
placement.score: "Σωστές απαντήσεις: {{right}} στις {{total}}"
placement.other: Επιλογή άλλου επιπέδου

path.power: Δύναμη σύνταξης
path.due: για επανάληψη
path.growing: "Δομές σε εξέλιξη: {{number}}"
path.level-share: "Δομές {{level}} που κατακτήσατε: {{done}} από {{total}}"
path.resume: Συνέχεια · βήμα {{step}} από {{total}}
path.free-units: Οι τρεις πρώτες ενότητες του A1 είναι δωρεάν.
path.show-free: Προβολή
path.change-route: Αλλαγή γλωσσών

status.locked: Κλειδωμένη
status.premium: Premium
status.available: Διαθέσιμη
status.in-progress: Σε εξέλιξη
status.completed: Ολοκληρώθηκε
status.skipped: Παραλείφθηκε

unit.locked: Ολοκληρώστε την προηγούμενη ενότητα για να ανοίξει αυτή.
unit.leave: Αποθήκευση και έξοδος
unit.progress: Πρόοδος
unit.review: Επανάληψη ενότητας
unit.complete: Η ενότητα ολοκληρώθηκε!
unit.level-complete: Το επίπεδο {{level}} ολοκληρώθηκε!
unit.accuracy: Ακρίβεια
unit.sentences: Προτάσεις
unit.words: Λέξεις
unit.learned: Σε τι εξασκηθήκατε
unit.almost: Λίγο ακόμα
unit.almost-why: Χρειάζεστε {{needed}} για να ολοκληρώσετε την ενότητα. Με άλλη μία επανάληψη θα τα εμπεδώσετε.
unit.review-again: Νέα επανάληψη

match.title: Αντιστοιχίστε τις λέξεις
match.right: Ταιριάζουν.
match.wrong: Αυτά τα δύο δεν ταιριάζουν.

pattern.title: Νέα δομή
pattern.shape: Πώς σχηματίζεται
pattern.example: Παράδειγμα

build.title: Σχηματίστε την πρόταση
build.answer: Η απάντησή σας
build.bank: Κάρτες
build.check: Έλεγχος
build.hint: Βοήθεια
build.hint-step: Βοήθεια {{step}} από 3
build.hint-role: "Ακολουθεί: {{role}}"
build.hint-placed: Η επόμενη κάρτα είναι το {{word}}.
build.hint-done: Δεν λείπει τίποτα. Ελέγξτε την απάντησή σας.
build.hint-extra: Η πρόταση τελειώνει πριν από το {{word}}.
build.right: Σωστά!
build.wrong: Όχι ακριβώς
build.wrong-at: Δείτε τη θέση {{position}}.
build.missing: Κάτι λείπει ακόμα.
build.tries: "Προσπάθειες που μένουν: {{number}}"
build.solution: Ορίστε η λύση
build.placed: Προστέθηκε το {{word}}.
build.removed: Αφαιρέθηκε το {{word}}.
build.insert: Εισαγωγή πριν από το {{word}}
build.tip: Κρατήστε πατημένη μια κάρτα για να δείτε τι σημαίνει. Πατήστε ανάμεσα σε δύο κάρτες για να βάλετε εκεί μια άλλη.
build.object: Απάντησα σωστά
build.objected: Σημειώθηκε. Η απάντηση δεν θα μετρήσει ως λάθος και θα τη βρείτε στις Ρυθμίσεις.

type.title: Γράψτε την πρόταση
type.by-reading: Μπορείτε να τη γράψετε και με λατινικά γράμματα.
type.show-tiles: Εμφάνιση καρτών
type.accents: "Προσοχή στην ορθογραφία: {{word}}"
type.other-form: Το {{typed}} είναι άλλος τύπος. Προσέξτε τα σημάδια στα γράμματά του.
type.other-word: Η πρόταση έχει άλλη λέξη στη θέση του {{typed}}, γι' αυτό η απάντηση δεν βαθμολογήθηκε. Δοκιμάστε ξανά ή εμφανίστε τις κάρτες.

listen.title: Σχηματίστε ό,τι ακούτε
listen.cannot: Δεν μπορώ να ακούσω

find.title: "Πατήστε αυτό το μέρος: {{role}}"

xray.button: Ανάλυση
xray.title: Ακτινογραφία πρότασης
xray.meaning: Σημασία
xray.why: Γιατί εδώ
xray.unsaid: Καλό είναι να ξέρετε
xray.also: Επίσης σωστό
xray.more: Περισσότερα
xray.clause.main: Κύρια πρόταση
xray.clause.adverbial: Δευτερεύουσα πρόταση
xray.clause.relative: Αναφορική πρόταση

word.form: Βασικός τύπος
word.sentences: Προτάσεις με αυτή τη λέξη

correct.title: Πατήστε το λάθος
correct.choose: Επιλέξτε τι ταιριάζει εκεί
correct.not-here: Αυτό το μέρος είναι σωστό. Κοιτάξτε ξανά.

story.title: Ιστορία
story.tip: Πατήστε μια πρόταση για μετάφραση και ανάλυση.
story.question: Ερώτηση {{number}} από {{total}}
story.translate: Εμφάνιση μετάφρασης
story.reread: Διαβάστε ξανά την ιστορία

speak.title: Πείτε το δυνατά
speak.record: Εγγραφή
speak.stop: Διακοπή
speak.play: Αναπαραγωγή
speak.recording: Ηχογράφηση… έως 15 δευτερόλεπτα
speak.private: Η ηχογράφηση μένει σε αυτή τη συσκευή και διαγράφεται όταν βγείτε από την εφαρμογή.
speak.reason: Με το μικρόφωνο ηχογραφείτε μια πρόταση και ακούτε τον εαυτό σας. Οι ηχογραφήσεις δεν φεύγουν ποτέ από τη συσκευή σας.
speak.denied: Το μικρόφωνο είναι κλειστό
speak.open-settings: Άνοιγμα ρυθμίσεων
speak.browser-steps: Επιτρέψτε το μικρόφωνο για αυτόν τον ιστότοπο στις ρυθμίσεις του προγράμματος περιήγησης και δοκιμάστε ξανά.
speak.failed: Η ηχογράφηση απέτυχε. Δοκιμάστε ξανά.
speak.no-voice: Η συσκευή δεν έχει φωνή για αυτή τη γλώσσα. Μπορείτε να προσθέσετε μία στις ρυθμίσεις μετατροπής κειμένου σε ομιλία.

review.title: Επανάληψη
review.empty: "Τίποτα για τώρα. Επόμενη επανάληψη: {{time}}"
review.none-yet: Δεν υπάρχει ακόμα κάτι για επανάληψη. Ό,τι μαθαίνετε στις ενότητες επιστρέφει εδώ.
review.weakest: Εξάσκηση στα αδύνατα σημεία
review.done: Η επανάληψη τελείωσε!
review.remaining: "Απομένουν: {{number}}"
review.more: Συνέχεια

words.title: Λέξεις
words.search: Αναζήτηση λέξεων
words.empty: Εδώ θα μαζεύονται οι λέξεις που μαθαίνετε.
words.first-unit: Έναρξη πρώτης ενότητας
words.strength: Εμπέδωση {{box}} στα 5
words.due-now: Για επανάληψη
words.due: "Επόμενη επανάληψη: {{date}}"

patterns.title: Δομές
patterns.search: Αναζήτηση δομών
patterns.practice: Εξάσκηση
patterns.mastered: Κατακτήθηκε
patterns.growing: Σε εξέλιξη
patterns.new: Δεν ξεκίνησε

progress.title: Πρόοδος
progress.power-how: Κατακτάτε μια δομή όταν θυμηθείτε και τις πέντε προτάσεις της σε διάστημα αρκετών ημερών. Τα ανώτερα επίπεδα δίνουν περισσότερη δύναμη.
progress.mastered: Δομές που κατακτήσατε
progress.units: Ολοκληρωμένες ενότητες
progress.of: "{{done}} από {{total}}"
progress.days: Τελευταίες 30 ημέρες
progress.streak_one: "{{count}} ημέρα σερί"
progress.streak_other: "{{count}} ημέρες σερί"
progress.studied: "Ημέρες με εξάσκηση: {{number}}"

paywall.title: Ξεκλειδώστε όλα τα μαθήματα
paywall.levels: Όλες οι ενότητες, από το A1 ως το C2
paywall.routes: Όλες οι γλώσσες, σε κάθε συνδυασμό
paywall.offline: Εκτός σύνδεσης, χωρίς διαφημίσεις και χωρίς λογαριασμό
paywall.plan: Premium, ετήσια συνδρομή
paywall.price: "{{price}} τον χρόνο"
paywall.trial_one: Δωρεάν για {{count}} ημέρα και μετά {{price}} τον χρόνο.
paywall.trial_other: Δωρεάν για {{count}} ημέρες και μετά {{price}} τον χρόνο.
paywall.renewal: Η συνδρομή ανανεώνεται κάθε χρόνο μέχρι να την ακυρώσετε. Για να μη χρεωθείτε, ακυρώστε την από τον λογαριασμό σας στο κατάστημα τουλάχιστον 24 ώρες πριν λήξει το έτος ή η δοκιμαστική περίοδος.
paywall.unavailable: Μη διαθέσιμη τιμή
paywall.buy: Αγορά
paywall.restore: Επαναφορά αγοράς
paywall.manage: Διαχείριση συνδρομής
paywall.nothing: Δεν βρέθηκε ενεργή συνδρομή
paywall.pending: Η αγορά σας περιμένει έγκριση. Το Premium θα ενεργοποιηθεί μόλις την επιβεβαιώσει το κατάστημα.
paywall.failed: Το κατάστημα δεν μπόρεσε να ολοκληρώσει την ενέργεια.
paywall.active: Το Premium είναι ενεργό
paywall.privacy: Πολιτική απορρήτου
paywall.terms: Όροι χρήσης

settings.title: Ρυθμίσεις
settings.routes: Οι γλώσσες σας
settings.routes-note: Κάθε ζευγάρι γλωσσών έχει τη δική του πρόοδο.
settings.add-route: Προσθήκη γλωσσών
settings.level: Αρχικό επίπεδο
settings.theme: Θέμα
settings.theme.light: Φωτεινό
settings.theme.dark: Σκούρο
settings.theme.colourful: Πολύχρωμο
settings.learning: Μάθηση
settings.speaking: Ασκήσεις ομιλίας
settings.readings: Προφορά πάνω από τις λέξεις
settings.typing: Πληκτρολόγηση γνωστών προτάσεων στην Επανάληψη
settings.listening: Ακουστικές ασκήσεις στην Επανάληψη
settings.tile-speech: Εκφώνηση κάρτας με το πάτημα
settings.rate: Ταχύτητα ομιλίας
settings.slower: Πιο αργά
settings.faster: Πιο γρήγορα
settings.data: Τα δεδομένα σας
settings.reset: Μηδενισμός προόδου
settings.reset-ask: Να μηδενιστεί η πρόοδος σε αυτές τις γλώσσες;
settings.reset-note: Οι ενότητες, οι επαναλήψεις και οι λέξεις τους θα διαγραφούν. Η ενέργεια δεν αναιρείται.

objections.title: Απαντήσεις που θεωρείτε σωστές
objections.note: Μένουν σε αυτή τη συσκευή, εκτός αν τις εξαγάγετε.
objections.export: Εξαγωγή λίστας
objections.clear: Καθαρισμός λίστας

backup.export: Εξαγωγή αντιγράφου ασφαλείας
backup.import: Εισαγωγή αντιγράφου ασφαλείας
backup.anki: Εξαγωγή προτάσεων για το Anki
backup.ask: Να αντικατασταθεί η πρόοδός σας με αυτό το αντίγραφο;
backup.made: "Αποθηκεύτηκε: {{date}}"
backup.summary: "Ολοκληρωμένες ενότητες: {{units}} · Στοιχεία επανάληψης: {{items}}"
backup.warning: Όλη η πρόοδος σε αυτή τη συσκευή θα αντικατασταθεί. Το αντίγραφο δεν περιλαμβάνει το Premium.
backup.confirm: Αντικατάσταση
backup.done: Η εισαγωγή του αντιγράφου ολοκληρώθηκε.
backup.cut-off: Το αντίγραφο είναι ελλιπές ή κατεστραμμένο. Δεν άλλαξε τίποτα.
backup.foreign: Το αρχείο δεν είναι αντίγραφο ασφαλείας αυτής της εφαρμογής. Δεν άλλαξε τίποτα.
backup.newer: Το αντίγραφο είναι από νεότερη έκδοση. Ενημερώστε πρώτα την εφαρμογή. Δεν άλλαξε τίποτα.
backup.too-large: Το αρχείο ξεπερνά τα 20 MB, άρα δεν μπορεί να είναι αντίγραφο ασφαλείας. Δεν άλλαξε τίποτα.
backup.failed: Δεν ήταν δυνατό το άνοιγμα ή η αποθήκευση του αρχείου.

about.title: Πληροφορίες
about.version: Έκδοση {{version}}
about.privacy: Απόρρητο
about.privacy-text: Δεν υπάρχουν λογαριασμοί, διαφημίσεις ή στατιστικά χρήσης. Η πρόοδος και οι ηχογραφήσεις σας μένουν σε αυτή τη συσκευή και δεν αντιγράφονται στο cloud. Για να μεταφέρετε την πρόοδό σας, κάντε εξαγωγή αντιγράφου ασφαλείας από τις Ρυθμίσεις.
about.course: Πώς φτιάχτηκαν τα μαθήματα
about.course-text: Τα μαθήματα γράφτηκαν και ελέγχθηκαν από γλωσσικά μοντέλα τεχνητής νοημοσύνης. Δεν τα έχει ελέγξει φυσικός ομιλητής, γι' αυτό μπορεί να έχουν λάθη.
about.checked: Πόσο έχει ελεγχθεί κάθε γλώσσα
about.reviews: "Ανεξάρτητοι έλεγχοι από μοντέλα: {{number}}"
about.blind-solve: Ένα άλλο μοντέλο έλυσε δείγμα των ασκήσεων χωρίς να δει τις απαντήσεις.
about.spelled: Η ορθογραφία ελέγχθηκε με λεξικό.
about.not-spelled: Δεν υπήρχε αξιόπιστο λεξικό για τον έλεγχο της ορθογραφίας.
about.least-checked: "Αυτές οι γλώσσες έχουν ελεγχθεί λιγότερο: {{languages}}"
about.licences: Άδειες χρήσης
about.licences-text: Το κείμενο των μαθημάτων ανήκει στην εφαρμογή. Η εφαρμογή βασίζεται στα παρακάτω έργα ανοιχτού κώδικα.

storage.save-failed: Η πρόοδός σας δεν αποθηκεύτηκε. Ελευθερώστε χώρο και δοκιμάστε ξανά.
storage.blocked: Το πρόγραμμα περιήγησης δεν επιτρέπει την αποθήκευση, οπότε η πρόοδός σας θα χαθεί όταν το κλείσετε.
storage.damaged: Μέρος της αποθηκευμένης προόδου έχει καταστραφεί
storage.damaged-text: Μπορείτε να συνεχίσετε με ό,τι διαβάζεται ακόμα ή να ξεκινήσετε από την αρχή. Δεν έχει διαγραφεί τίποτα.
storage.keep: Διατήρηση όσων διαβάζονται
storage.reset-keep-route: Μηδενισμός με διατήρηση γλωσσών
storage.reset-all: Μηδενισμός όλων
storage.newer: Η πρόοδός σας αποθηκεύτηκε από νεότερη έκδοση. Ενημερώστε την εφαρμογή για να συνεχίσετε. Δεν άλλαξε τίποτα.

error.title: Κάτι πήγε στραβά
error.text: Η αποθηκευμένη πρόοδός σας είναι ασφαλής.
error.not-found: Αυτή η σελίδα δεν υπάρχει.
error.pack: Δεν ήταν δυνατή η φόρτωση αυτής της γλώσσας.
