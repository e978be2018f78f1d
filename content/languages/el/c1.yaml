emphasis:
  title: Έμφαση
  patterns:
    singling-out:
      name: Ξεχωρίζουμε ένα πρόσωπο ή πράγμα
      shape:
        - S ήταν αυτός που V O
        - P ήταν που V
      notes: single-out-with(ήταν_που) emphasis-first
      forms: αυτός που, αυτή που, αυτό που
    leading-up:
      name: Προετοιμάζουμε το έδαφος για την ουσία
      shape:
        - αυτό που V είναι C
        - το μόνο που V είναι C
      notes: lead-up-with(αυτό_που) focus-last
  sentences:
    singling-out.1:
      say: S@emphasis-first η=DEFINITE Νίνα=nina | V ήταν=be+PAST@single-out-with(ήταν_που) | C αυτή=she | S2 που=RELATIVE | V2 βρήκε=find+AORIST | O2 το=DEFINITE απολίθωμα=fossil | P2 κοντά=near στην=to+DEFINITE παλιά=old γέφυρα=bridge .
      clauses: 2=in-C
      also:
        - (S V) C S2 V2 (O2 P2) / C S2 V2 (O2 P2) V S
        - (S V) S2 V2 (O2 P2) ~C
        - S V2 (O2 P2) ~V ~C ~S2
        - S V C S2 P2 V2 O2
      not: που > ποια / ότι / οποία @single-out-with(ήταν_που)
    singling-out.2:
      say: S@emphasis-first η=DEFINITE απλότητα=simplicity αυτού=this του=DEFINITE σχεδίου=design+GENITIVE | V είναι=be@single-out-with(είναι_που) | S2 που=RELATIVE | O2 το=it | V2 κάνει=do>make | C2 τόσο=so-degree όμορφο=beautiful .
      clauses: 2=in-S
      also:
        - V S S2 O2 V2 C2
        - S O2 V2 C2 ~V ~S2
        - η απλότητα του σχεδίου αυτού είναι που το κάνει τόσο όμορφο
        - είναι η απλότητα του σχεδίου αυτού που το κάνει τόσο όμορφο
        - η απλότητα του σχεδίου αυτού το κάνει τόσο όμορφο
      not: που > ότι / τι / ποια @single-out-with(είναι_που)
    singling-out.3:
      say: S@emphasis-first εσείς=you+POLITE | V ήσασταν=be+PAST@single-out-with(ήσασταν_που) | S2 που=RELATIVE | O2 με=i+ACCUSATIVE | V2 καθησυχάσατε=reassure+AORIST | L3 όταν=when-link | V3 ήθελα=want+i+IMPERFECT | V3b να=SUBJUNCTIVE κλείσω=close | O3 το=DEFINITE στούντιο=studio .
      clauses: 2=in-S 3=under-2
      also:
        - V S S2 O2 V2 L3 V3 V3b O3 / L3 V3 V3b O3 , (S V) S2 O2 V2
        - S O2 V2 L3 V3 V3b O3 / L3 V3 V3b O3 , S O2 V2 ~V ~S2
    singling-out.4:
      say: P@emphasis-first στο=in+DEFINITE Τόκιο=tokyo | V ήταν=be+PAST@single-out-with(ήταν_που) | L2 που=that-clause:που | V2 συνεργαστήκαμε=collaborate+we+AORIST | T2 για_πρώτη_φορά=first-time | M2 σε=in>on [ ένα=INDEFINITE ] μεγάλο=large έργο=project .
      clauses: 2=S
      also:
        - (P V) L2 (V2 (T2 M2) / T2 V2 M2)
        - P V2 (T2 M2) ~V ~L2
      not: που > ότι / να @single-out-with(ήταν_που) / πού @word-for-this-sense(που,πού)
    singling-out.5:
      say: S@emphasis-first ο=DEFINITE σαρκασμός=sarcasm του=his , | Sb@aside-after-phrase όχι=not:όχι η=DEFINITE κριτική=criticism του=his , | V είναι=be@single-out-with(είναι_που) | S2 που=RELATIVE | V2 προσβάλλει=offend | O2 τους=DEFINITE συναδέλφους=colleague [ του=his ] .
      clauses: 2=in-S
      also:
        - (S V) S2 V2 O2 , Sb / (S V) , Sb , S2 V2 O2
        - S , Sb , V2 O2 / S V2 O2 , Sb ~V ~S2
        - ο σαρκασμός του, όχι η κριτική, είναι που προσβάλλει τους συναδέλφους του
    leading-up.1:
      say: S αυτό=this>what@lead-up-with(αυτό_που) | O2 που=RELATIVE | V2 χρειάζομαι=need+i | V είναι=be | C ένα=INDEFINITE ευρύχωρο=spacious δωμάτιο=room με=with καλό=good εξαερισμό=ventilation .
      clauses: 2=in-S
      also:
        - C V S O2 V2
        - αυτό που χρειάζομαι είναι ένα δωμάτιο ευρύχωρο, με καλό εξαερισμό
        - C V2 ~S ~O2 ~V
      not: αυτό που > τι / αυτό τι / αυτό ότι @lead-up-with(αυτό_που)
    leading-up.2:
      say: S αυτό=this>what@lead-up-with(αυτό_που) | O2 που=RELATIVE | V2 θαυμάζουμε=admire+we | M2 περισσότερο=more>most | P2 στη=in+DEFINITE>about Νίνα=nina | V είναι=be | C η=DEFINITE ανθεκτικότητά=resilience της=her σε=in δύσκολους=difficult καιρούς=times-period .
      clauses: 2=in-S
      also:
        - S O2 (V2 P2 M2 / M2 V2 P2) V C / C V S O2 V2 (M2 P2)
        - P2 , S O2 V2 M2 V C
    leading-up.3:
      say: S αυτό=this>what@lead-up-with(αυτό_που) | S2 που=RELATIVE | V2 ανησυχεί=worry-someone | O2 τους=DEFINITE ερευνητές=researcher | V είναι=be | C η=DEFINITE απώλεια=loss [ της=DEFINITE ] βιοποικιλότητας=biodiversity+GENITIVE στα=in+DEFINITE ποτάμια=river μας=our .
      clauses: 2=in-S
      also:
        - C V S S2 V2 O2
        - C V S2 V2 O2 ~S
      not: αυτό που > αυτό ποιο / αυτό τι / αυτό ότι @lead-up-with(αυτό_που)
    leading-up.4:
      say: S το=DEFINITE μόνο=only>all@lead-up-with(το_μόνο_που) | O2 που=RELATIVE | V2 θέλω=want+i | T2 μετά=after [ από=after+PART ] μια=INDEFINITE ανιαρή=tedious σύσκεψη=meeting | V είναι=be | C μια=INDEFINITE αναζωογονητική=refreshing βόλτα=walk-noun .
      clauses: 2=in-S
      also:
        - T2 , S O2 V2 V C / C V S O2 V2 T2 / S O2 V2 V C T2 / T2 , C V S O2 V2
        - S O2 T2 V2 V C / S O2 V2 V , T2 , C
        - το μόνο που θέλω μετά από μια ανιαρή σύσκεψη είναι μια βόλτα αναζωογονητική
    leading-up.5:
      say: S αυτό=this>what@lead-up-with(αυτό_που) | O2 που=RELATIVE | V2 πρέπει=must>should | V2b να=SUBJUNCTIVE κάνετε=do+you | T2 πρώτα=first-adv | V είναι=be | V3 να=SUBJUNCTIVE βγάλετε=unplug+you | P3 από_την_πρίζα=unplug+PART | O3 κάθε=every συσκευή=appliance της=DEFINITE κουζίνας=kitchen+GENITIVE .
      clauses: 2=in-S 3=C
      also:
        - S O2 (V2 (V2b T2) / T2 V2 V2b) V V3 (P3 O3)
        - T2 , S O2 V2 V2b V V3 (P3 O3) / S O2 V2 V2b V T2 V3 (P3 O3)
      not: να βγάλετε > βγάλετε @word-needed(να) / βγάζοντας / ότι βγάλετε @verb-linker(να)
    story.1:
      say: T κάθε=every πρωί=morning | S ο=DEFINITE κύριος_Σίλβα=mr-silva | V ανακάλυπτε=discover+IMPERFECT | L2 ότι=that-clause | S2 άλλο=other ένα=one φιντάνι=seedling | V2 είχε=PAST_PERFECT εξαφανιστεί=disappear | P2 από=from τον=DEFINITE κήπο=garden του=his .
      clauses: 2=O
    story.2:
      say: V είμαι=be+i | C σίγουρος=certain | L2 ότι=that-clause | S2@emphasis-first ο=DEFINITE σκύλος=dog σας=your | V2 είναι=be | S3 που=RELATIVE | V3 καταστρέφει=destroy | O3 τα=DEFINITE λαχανικά=vegetable μου=my .
      clauses: 2=O 3=in-S2
    story.3:
      say: S ο=DEFINITE Τομ=tom | V δέχτηκε=agree-consent+AORIST | M απρόθυμα=reluctantly | Vb να=SUBJUNCTIVE περάσει=spend-time | Mb μαζί=together>with του=he | O μια=INDEFINITE ψυχρή=chilly νύχτα=night | V2 φυλώντας=watch:φυλάω+CONVERB | O2 τον=DEFINITE κήπο=garden .
    story.4:
      say: S αυτό=this>what | O2 που=RELATIVE | V2 είδαν=see+they+AORIST | T2 τα=DEFINITE μεσάνυχτα=midnight | V ήταν=be+PAST | C ένας=INDEFINITE στρατός=army από=from σαλιγκάρια=snail | S3 που=RELATIVE | V3 προέλαυνε=march-verb+IMPERFECT | P3 προς=toward τα=DEFINITE μαρούλια=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T την=DEFINITE επόμενη=next μέρα=day | S ο=DEFINITE σκύλος=dog | V έλαβε=receive+AORIST | O μια=INDEFINITE επίσημη=formal συγγνώμη=apology και=and ένα=INDEFINITE τεράστιο=enormous κόκαλο=bone .
  questions:
    - Ποιος κατέστρεφε τα λαχανικά; | Τα σαλιγκάρια. | Τα περιστέρια. | Ο σκύλος του Τομ.
    - Τι πήρε ο σκύλος εκτός από τη συγγνώμη; | Ένα κόκαλο. | Μια μπάλα. | Μια κουβέρτα.

whatever-happens:
  title: Ό,τι κι αν γίνει
  patterns:
    no-matter-how:
      name: Λέμε ότι ο βαθμός δεν έχει σημασία
      shape:
        - όσο C κι αν V , S V
        - όσο κι αν V , S V
      notes: no-matter-with(όσο_…_κι_αν)
    covering-every-case:
      name: Καλύπτουμε κάθε πιθανή περίπτωση
      shape:
        - ό,τι κι αν V , S V
        - όπου κι αν V , S V
        - είτε V είτε όχι
      notes: no-matter-with(κι_αν) whether-or-not-with(είτε_…_είτε_όχι)
      forms:
        - τι → ό,τι
        - πού → όπου
        - ποιος → όποιος
  sentences:
    no-matter-how.1:
      say: C2@opener-first(όσο) όσο=as:όσο>how@no-matter-with(όσο_…_κι_αν) κουρασμένη=tired | L2 κι_αν=no-matter | V2 είναι=be | S2 η=DEFINITE Σάρα=sara , | V είναι=be+she | T πάντα=always | C διακριτική=tactful | M με=with τους=DEFINITE ασθενείς=patient [ της=her ] .
      also:
        - C2 L2 V2 S2 , T V C M / S2 , C2 L2 V2 , (V T) C M / S2 (V T) C M , C2 L2 V2
        - C2 L2 V2 , S2 (V T) C M / C2 L2 V2 S2 , M (V T) C
        - όσο κι αν είναι κουρασμένη η Σάρα, είναι πάντα διακριτική με τους ασθενείς της
      not: όσο > πόσο / τόσο / πώς @no-matter-with(όσο_…_κι_αν)
    no-matter-how.2:
      say: M2@opener-first(όσο) όσο=as:όσο>how+much@no-matter-with(όσο_κι_αν) | L2 κι_αν=no-matter | O2 με=i+ACCUSATIVE | V2 κολακεύεις=flatter+you , | X δεν=not | V θα=FUTURE σου=you+GENITIVE δανείσω=lend+i | O το=DEFINITE αυτοκίνητό=car μου=my .
      also: X V O , M2 L2 O2 V2
      not: όσο > πόσο / τόσο / πολύ @no-matter-with(όσο_κι_αν)
    no-matter-how.3:
      say: T2@opener-first(όσο) όσο=as:όσο>how@no-matter-with(όσο_…_κι_αν) συχνά=often | L2 κι_αν=no-matter | V2 καθαρίζουμε=clean-verb+we | O2 το=DEFINITE μπαλκόνι=balcony , | S τα=DEFINITE περιστέρια=pigeon | T πάντα=always | V επιστρέφουν=return .
      also:
        - T2 L2 V2 O2 , (S T V) / S (T V) , T2 L2 V2 O2
        - S , T2 L2 V2 O2 , (T V)
        - όσο κι αν καθαρίζουμε συχνά το μπαλκόνι, τα περιστέρια πάντα επιστρέφουν
    no-matter-how.4:
      say: S ο=DEFINITE@definite-for-general δημοσιογράφος=journalist | V πρέπει=must | Vb να=SUBJUNCTIVE ελέγχει=check | O κάθε=every φήμη=rumor , | C2@opener-first(όσο) όσο=as:όσο>how@no-matter-with(όσο_…_κι_αν) αληθοφανής=plausible | L2 κι_αν=no-matter | V2 ακούγεται=sound-verb+it .
      also:
        - C2 L2 V2 , S V Vb O / V S Vb O , C2 L2 V2
        - ο δημοσιογράφος πρέπει να ελέγχει κάθε φήμη, όσο κι αν ακούγεται αληθοφανής
      not: κι_αν > ότι / που / ενώ @fixed-pair(όσο,κι_αν)
    no-matter-how.5:
      say: C2@opener-first(όσο) όσο=as:όσο>how@no-matter-with(όσο_…_κι_αν) δύσκολο=difficult>daunting | L2 κι_αν=no-matter | V2 φαίνεται=seem | S2 το=DEFINITE εγχείρημα=task:το_εγχείρημα , | S αυτές=this οι=DEFINITE γυναίκες=woman | V θα=FUTURE το=it ολοκληρώσουν=finish:ολοκληρώνω .
      also:
        - S V , C2 L2 V2 S2 / S2 , C2 L2 V2 , S V
        - αυτές οι γυναίκες θα ολοκληρώσουν το εγχείρημα, όσο δύσκολο κι αν φαίνεται
        - όσο δύσκολο κι αν φαίνεται το εγχείρημα, οι γυναίκες αυτές θα το ολοκληρώσουν
        - C2 L2 V2 S2 , V S
        - οι γυναίκες αυτές θα ολοκληρώσουν το εγχείρημα, όσο δύσκολο κι αν φαίνεται
        - όσο δύσκολο κι αν φαίνεται, αυτές οι γυναίκες θα ολοκληρώσουν το εγχείρημα
        - όσο κι αν φαίνεται δύσκολο το εγχείρημα, αυτές οι γυναίκες θα το ολοκληρώσουν
        - όσο κι αν το εγχείρημα φαίνεται δύσκολο, αυτές οι γυναίκες θα το ολοκληρώσουν
    covering-every-case.1:
      say: S2 ό,τι=whatever | L2 κι_αν=no-matter:κι_αν@no-matter-with(κι_αν) | V2 συμβεί=happen | P2 στη=at+DEFINITE δουλειά=work-noun , | V μπορείς=can+you | T πάντα=always | Vb να=SUBJUNCTIVE μου=i+GENITIVE ανοίγεσαι=confide:ανοίγομαι .
      also:
        - S2 L2 V2 P2 , (T V-Vb) / (V T) Vb , S2 L2 V2 P2
        - V Vb T , S2 L2 V2 P2 / P2 , S2 L2 V2 , (V T) Vb
      not: ό,τι > τι / ότι / κάτι @no-matter-with(ό\,τι_κι_αν)
    covering-every-case.2:
      say: S2@opener-first(όποιος) όποιος=whoever@no-matter-with(όποιος) | L2 [ κι_αν=no-matter:κι_αν ] | V2 σχεδίασε=design-verb+AORIST | O2 αυτόν=this τον=DEFINITE ευφυή=ingenious μηχανισμό=mechanism | V ήξερε=know+PAST | O πολλά=much | M για=about [ τα=DEFINITE ] ρολόγια=clock .
      clauses: 2=S
      also:
        - V O M S2 L2 V2 O2
        - όποιος κι αν σχεδίασε τον ευφυή αυτόν μηχανισμό ήξερε πολλά για τα ρολόγια
        - όποιος κι αν σχεδίασε τον ευφυή μηχανισμό αυτόν ήξερε πολλά για τα ρολόγια
    covering-every-case.3:
      say: V πρέπει=must | Vb να=SUBJUNCTIVE πληρώσουμε=pay+we | O το=DEFINITE τιμολόγιο=invoice , | L2 είτε=either>whether@whether-or-not-with(είτε_…_είτε_όχι) | E2 μας=we+GENITIVE | V2 αρέσει=like | S2 το=DEFINITE αποτέλεσμα=result | X2@repeat-left-out είτε=either>or όχι=not:όχι .
      also:
        - L2 (E2-V2 S2) X2 , V Vb O / L2 E2 V2 X2 S2 , V Vb O / V Vb O , L2 (E2-V2-X2 S2)
        - V Vb O , L2 S2 E2 V2 X2 / V , L2 E2 V2 (S2 X2) , Vb O
      not: όχι > δεν / μην / ούτε @whether-or-not-with(είτε_…_είτε_όχι)
    covering-every-case.4:
      say: P2@opener-first(όπου) όπου=wherever@no-matter-with(όπου_κι_αν) | L2 κι_αν=wherever+PART | V2 πάει=go | S2 η=DEFINITE Μία=mia , | V παίρνει=take+she | M [ μαζί=together της=she ] | O ένα=INDEFINITE μπλοκ_σχεδίου=sketchbook και=and μερικά=a-few μολύβια=pencil .
      also:
        - S2 , P2 L2 V2 , V M O / S2 V M O , P2 L2 V2 / P2 L2 V2 S2 , V O M
        - όπου κι αν πάει η Μία, παίρνει μαζί της μερικά μολύβια και ένα μπλοκ σχεδίου
        - P2 L2 V2 , S2 V (M O) / S2 V O M , P2 L2 V2 / S2 , P2 L2 V2 , V O M
        - όπου κι αν πάει η Μία, παίρνει μαζί ένα μπλοκ σχεδίου και μερικά μολύβια
      not: όπου > πού / κάπου / που @no-matter-with(όπου_κι_αν)
    covering-every-case.5:
      say: O2@opener-first(όποιο) όποιο=whichever@no-matter-with(όποιο_…_κι_αν) δρομολόγιο=itinerary | L2 κι_αν=no-matter:κι_αν | V2 διαλέξετε=choose+you , | V θα=FUTURE περάσετε=spend-time+you | O δύο=two νύχτες=night | P στη=at+DEFINITE>on χερσόνησο=peninsula .
      also: O2 L2 V2 , V P O / V (O P) , O2 L2 V2
    story.1:
      say: S ο=DEFINITE Ομάρ=omar | V υποσχέθηκε=promise+AORIST | R στην=to+DEFINITE κόρη=daughter του=his | L2 ότι=that-clause | V2 θα=CONDITIONAL έπαιζε=play-music+he | O2 κιθάρα=guitar | P2 στο=at+DEFINITE πάρτι=party της=her , | S3 ό,τι=whatever | L3 κι_αν=no-matter:κι_αν | V3 συνέβαινε=happen+IMPERFECT .
      clauses: 2=O 3=under-2
    story.2:
      say: T εκείνη=that τη=DEFINITE μέρα=day | X δεν=not | V μπορούσε=can+he+IMPERFECT | Vb να=SUBJUNCTIVE βρει=find | O την=DEFINITE κιθάρα=guitar του=his , | M2@opener-first(όσο) όσο=as:όσο>how+hard-adv | L2 κι_αν=no-matter | V2 έψαχνε=search+he+IMPERFECT .
    story.3:
      say: L2 είτε=either>whether | V2 έχεις=have+you | O2 όργανο=instrument | X2@repeat-left-out είτε=either>or όχι=not:όχι , | S δέκα=ten παιδιά=child | V περιμένουν=expect | O συναυλία=concert .
    story.4:
      say: V μοίρασε=hand-out+he+AORIST | O κατσαρόλες=pot και=and ξύλινες=wooden κουτάλες=spoon:η_κουτάλα , | L2 και=and | S2 η=DEFINITE αυτοσχέδια=spontaneous:αυτοσχέδιος συναυλία=concert | V2 είχε=have+PAST>be | O2 πρωτοφανή=phenomenal επιτυχία=success .
      clauses: 2=main
    story.5:
      say: S αυτό=this>that | V είναι=be | C το=DEFINITE καλύτερο=good+SUPERLATIVE πράγμα=thing | S2 που=RELATIVE | V2 βγήκε=exit+AORIST>come | T2 ποτέ=ever | P2 από=from τις=DEFINITE κατσαρόλες=pot σου=your .
      clauses: 2=in-C
  questions:
    - Τι πρόβλημα είχε ο Ομάρ; | Είχε χάσει την κιθάρα του. | Είχε χτυπήσει το χέρι του. | Είχε ξεχάσει τα τραγούδια.
    - Τι έκαναν τα παιδιά με τις κατσαρόλες; | Έπαιξαν μουσική. | Μαγείρεψαν σούπα. | Έχτισαν έναν πύργο.

hindsight:
  title: Εκ των υστέρων
  patterns:
    another-present:
      name: Πώς ένα άλλο παρελθόν θα άλλαζε το σήμερα
      shape: αν είχα V+ει , τώρα θα V
      notes: mixed-condition unreal-past-with(αν_είχα) past-form-for-unreal
      forms: αν είχα τελειώσει → τώρα θα ήμουν
    deducing-the-past:
      name: Συμπεραίνουμε τι συνέβη
      shape:
        - S πρέπει να V+σε
        - S μπορεί να V+σε
        - S δεν μπορεί να V+σε
      notes: past-deduction-with(πρέπει_να_έφαγε) form-needed(AORIST)
      forms: πρέπει να φάει → πρέπει να έφαγε
  sentences:
    another-present.1:
      say: L2 αν=if | V2 είχα=PAST_PERFECT+i φορτίσει=charge-battery | O2 το=DEFINITE τηλέφωνό=phone μου=my | T2 χθες_βράδυ=last-night , | T τώρα=now | X δεν=not | V θα=CONDITIONAL@mixed-condition ήμασταν=be+we | C χαμένοι=lost .
      also: L2 (V2 (O2 T2) / T2 V2 O2) , (T X V C / X V (T C)) / (T X V C / X V (T C)) L2 (V2 (O2 T2) / T2 V2 O2)
      not: είχα φορτίσει > φορτίσω / έχω φορτίσει / θα φορτίσω @mixed-condition
    another-present.2:
      say: L2 αν=if | V2 είχες=PAST_PERFECT+you φορέσει=wear | O2 καλύτερα=good+COMPARATIVE παπούτσια=shoe , | T τώρα=now | X δεν=not | V θα=CONDITIONAL@mixed-condition είχες=have+you | O φουσκάλες=blister .
      also:
        - L2 V2 O2 , X V (T O) / (T X V O / X V (T O)) L2 V2 O2
        - αν είχες φορέσει παπούτσια καλύτερα, τώρα δεν θα είχες φουσκάλες
      not: θα είχες > θα έχεις / έχεις / να είχες @unreal-result-with(θα_είχες)
    another-present.3:
      say: T σήμερα=today | V θα=CONDITIONAL@mixed-condition ήταν=be+he | C ξυλουργός=carpenter , | L2 αν=if | V2 είχε=PAST_PERFECT+he τελειώσει=finish | O2 τη=DEFINITE μαθητεία=apprenticeship [ του=his ] .
      also: V (T C) , L2 V2 O2 / L2 V2 O2 , (T V C / V (T C))
      not: θα ήταν > θα είναι / είναι / να είναι @unreal-result-with(θα_ήταν)
    another-present.4:
      say: L2 αν=if | X2 δεν=not | V2 είχαν=PAST_PERFECT+they σπαταλήσει=squander | O2 την=DEFINITE κληρονομιά=inheritance [ τους=their ] , | V θα=CONDITIONAL@mixed-condition είχαν=have+they>own-verb+they | T ακόμα=still | O το=DEFINITE περιβόλι=orchard .
      also:
        - L2 X2 V2 O2 , (T V-O) / (V T) O L2 X2 V2 O2
        - V O T L2 X2 V2 O2
    another-present.5:
      say: V θα=CONDITIONAL@mixed-condition ήταν=be | T σήμερα=today | S η=DEFINITE Σάρα=sara | C γιατρός=doctor , | L2 αν=if | S2 οι=DEFINITE γονείς=parent της=her | X2 δεν=not | V2 είχαν=PAST_PERFECT θυσιάσει=sacrifice-verb | O2 τόσα=so-degree [ πολλά=much ] ;
      also:
        - (V (T S C) / S V (T C) / (S T) V C) , L2 (S2 X2-V2-O2) / L2 (S2 X2-V2-O2) , (V (T S C) / S V (T C) / (S T) V C)
        - (V (T S C) / S V (T C)) , L2 X2 V2 S2 O2
    deducing-the-past.1:
      say: S κάποιος=someone | V πρέπει=must-deduction | Vb να=SUBJUNCTIVE έφαγε=eat+AORIST@past-deduction-with(πρέπει_να_έφαγε) | O την=DEFINITE τούρτα=cake , | L2 γιατί=because:γιατί | V2 υπάρχουν=exist | S2 ψίχουλα=crumb | P2 παντού=everywhere .
      also:
        - (S V Vb / V (S Vb)) O , L2 (V2 (S2 P2) / P2 V2 S2)
        - V Vb O S , L2 (V2 (S2 P2) / P2 V2 S2)
      not: να έφαγε > έφαγε @word-needed(να) / ότι έφαγε @verb-linker(να) / να έφαγαν @verb-agrees
    deducing-the-past.2:
      say: S το=DEFINITE διαβατήριό=passport σου=your | X δεν=not | V μπορεί=can | Vb να=SUBJUNCTIVE έληξε=expire+AORIST@past-deduction-with(δεν_μπορεί_να_έληξε) , | L2 αφού=because:αφού | O2 το=it | V2 ανανέωσες=renew+you+AORIST | T2 μόλις=just>only πέρυσι=last-previous+year .
      also:
        - (S X V Vb / X V (S Vb)) , L2 (O2-V2 T2) / L2 (O2-V2 T2) , (S X-V-Vb)
        - L2 (O2-V2 T2) , X V S Vb
    deducing-the-past.3:
      say: V μπορεί=may | Vb να=SUBJUNCTIVE παραπέταξα=misplace+i+AORIST@past-deduction-with(μπορεί_να_παραπέταξα) | O την=DEFINITE απόδειξη=receipt | L2 ενώ=while | V2 τακτοποιούσα=tidy-verb+i+IMPERFECT | O2 το=DEFINITE γραφείο=office .
      also: L2 V2 O2 , V Vb O / V , L2 V2 O2 , Vb O
      not: μπορεί να παραπέταξα > μπορώ να παραπέταξα @word-never-changes(μπορεί) / μπορεί να παραπετάξω @tense-matches-time / μπορεί παραπέταξα @word-needed(να)
    deducing-the-past.4:
      say: S τα=DEFINITE καλοριφέρ=radiator | V είναι=be | C κρύα=cold , | L2 άρα=so:άρα | S2 η=DEFINITE θέρμανση=heating | V2 πρέπει=must-deduction | V2b να=SUBJUNCTIVE σταμάτησε=stop+AORIST@past-deduction-with(πρέπει_να_σταμάτησε) | T2 μέσα=inside-adv>during στη=in+DEFINITE νύχτα=night .
      clauses: 2=main
      also:
        - (S V-C) , L2 ((S2 V2) V2b T2 / V2 V2b (S2 T2) / T2 (S2 V2-V2b))
        - C V S , L2 S2 V2 V2b T2 / S V C , L2 S2 (T2 V2) V2b
    deducing-the-past.5:
      say: S οι=DEFINITE ορειβάτες=mountaineer | V μπορεί=may@word-never-changes(μπορεί) | Vb να=SUBJUNCTIVE γύρισαν=turn-back+AORIST@past-deduction-with(μπορεί_να_γύρισαν) πίσω=back | M εξαιτίας=because-of του=DEFINITE δύσβατου=difficult:δύσβατος εδάφους=terrain+GENITIVE .
      also:
        - (S V M) Vb / V (S Vb) M
        - M V Vb S / V Vb M S
      not: μπορεί να > μπορούν να / μπόρεσαν να @word-never-changes(μπορεί) / μπορεί @word-needed(να)
    story.1:
      say: S η=DEFINITE Μία=mia | V βρήκε=find+AORIST | O ένα=INDEFINITE μπουκέτο=bouquet βιολέτες=violet | P στην=at+DEFINITE πόρτα=door του=DEFINITE+GENITIVE στούντιό=studio της=her , | L2 αλλά=but | X2 δεν=not | V2 υπήρχε=exist+PAST | S2 σημείωμα=note .
      clauses: 2=main
    story.2:
      say: S κάποιος=some:κάποιος ντροπαλός=timid θαυμαστής=admirer | V θα=PRESUMPTIVE>must-deduction@past-deduction-with(θα_άφησε) σου=you+GENITIVE τις=they+FEMININE άφησε=leave-behind+AORIST | L2 και=and | V2 θα=PRESUMPTIVE το_έβαλε_στα_πόδια=run-away+AORIST .
      clauses: 2=main
    story.3:
      say: L2 αν=if | V2 είχα=PAST_PERFECT+i έρθει=come | T2 εγκαίρως=on-time | P2 στη=to+DEFINITE δουλειά=work-noun , | V θα=CONDITIONAL ήξερα=know+i | C3 ποιος=who | V3 είναι=be .
      clauses: 3=O
    story.4:
      say: V έκαναν_εικασίες=speculate+they | T όλη=all μέρα=day , | L2 ώσπου=until:ώσπου | V2 όρμησε_μέσα=rush-in+AORIST | S2 ο=DEFINITE Ομάρ=omar , | V3 ψάχνοντας=look-for+CONVERB | O3 το=DEFINITE δώρο=gift του=his για=for τη=DEFINITE Σάρα=sara .
      clauses: 3=under-2
    story.5:
      say: V πρέπει=must-deduction | Vb να=SUBJUNCTIVE άφησα=leave-behind+i+AORIST | P εδώ=here | O τα=DEFINITE λουλούδια=flower | L2 ενώ=while | V2 έδενα=tie+i+IMPERFECT | O2 το=DEFINITE κορδόνι=shoelace μου=my !
  questions:
    - Για ποια ήταν τελικά τα λουλούδια; | Για τη Σάρα. | Για τη Μία. | Για τη Νίνα.
    - Γιατί άφησε μάλλον ο Ομάρ κάτω τα λουλούδια; | Για να δέσει το κορδόνι του. | Για να απαντήσει στο τηλέφωνο. | Για να ψάξει τα κλειδιά του.

saying-it-briefly:
  title: Με λίγα λόγια
  patterns:
    act-after-act:
      name: Συνδέουμε σύντομα μια πράξη με την επόμενη
      shape: έχοντας V+ει O , S V
      notes: after-with(έχοντας) shared-subject
      forms: μεγαλώνω → έχοντας μεγαλώσει
    accompanying-circumstance:
      name: Προσθέτουμε τι γίνεται ταυτόχρονα
      shape:
        - S V , V+οντας O
        - S V με … να V
      notes: accompanying-with(-οντας) shared-subject
      forms:
        - σφίγγω → σφίγγοντας
        - αναπολώ → αναπολώντας
  sentences:
    act-after-act.1:
      say: V2 έχοντας=PERFECT+CONVERB@after-with(έχοντας) εξετάσει_εξονυχιστικά=scrutinize | O2 κάθε=every σελίδα=page του=DEFINITE συμβολαίου=contract+GENITIVE , | S η=DEFINITE κυρία_Νόβακ=ms-novak | T τελικά=eventually>finally | O το=it | V υπέγραψε=sign+AORIST .
      also:
        - V2 O2 , (S T O-V) / S , V2 O2 , (T O-V) / S (T O-V) , V2 O2
        - V2 O2 , O V T S
    act-after-act.2:
      say: V2 έχοντας=PERFECT+CONVERB@shared-subject μεγαλώσει=grow-up | P2 στον=in+DEFINITE Καναδά=canada , | V είμαι=be+i | C συνηθισμένη=accustomed | M στους=to+DEFINITE μακριούς=long [ και=and ] κρύους=cold χειμώνες=winter .
      also:
        - V C M , V2 P2
        - έχοντας μεγαλώσει στον Καναδά, είμαι συνηθισμένη στους κρύους και μακριούς χειμώνες
        - μεγάλωσα στον Καναδά και είμαι συνηθισμένη στους μακριούς κρύους χειμώνες
      not: μεγαλώσει > μεγάλωσα / μεγαλώσω / μεγαλώνω @word-never-changes(μεγαλώσει)
    act-after-act.3:
      say: V2 έχοντας=PERFECT+CONVERB@after-with(έχοντας) ανακαινίσει=renovate | O2 την=DEFINITE κουζίνα=kitchen , | X δεν=not | V είχαμε=have+we+PAST | T [ πια=now:πια>remain ] | O χρήματα=money | M για=for καινούρια=new έπιπλα=furniture .
      also:
        - X V T O M , V2 O2 / V2 O2 , X V O T M
        - V2 O2 , O M X V T
        - έχοντας ανακαινίσει την κουζίνα, δεν είχαμε πια χρήματα για έπιπλα καινούρια
      not: ανακαινίσει > ανακαινίσαμε / ανακαινίσουμε / ανακαινίζουμε @word-never-changes(ανακαινίσει)
    act-after-act.4:
      say: V2 έχοντας=PERFECT+CONVERB@after-with(έχοντας) συλλέξει=collect:συλλέγω | O2 αρκετά=enough δείγματα=specimen , | S οι=DEFINITE ερευνήτριες=researcher:η_ερευνήτρια | V επέστρεψαν=return+AORIST | P στο=to+DEFINITE εργαστήριο=laboratory .
      also:
        - S , V2 O2 , V P / S V P , V2 O2
        - V2 O2 , V (S P)
      not: έχοντας συλλέξει > όντας συλλέξει @auxiliary-forms-tense(έχω,PERFECT) / έχοντας συλλέξουν / έχοντας συνέλεξαν @word-never-changes(συλλέξει)
    act-after-act.5:
      say: V2 έχοντας=PERFECT+CONVERB@shared-subject εξαπατηθεί=cheat-swindle+PASSIVE | T2 μία_φορά=once , | S ο=DEFINITE Τομ=tom | V είναι=be | T πλέον=now:πλέον | C επιφυλακτικός=wary | M με=with [ τις=DEFINITE ] ασυνήθιστα=unusually φτηνές=cheap προσφορές=offer-noun .
      also:
        - V2 T2 , (S T) V C M / S , V2 T2 , (V T) C M / S (V T) C M , V2 T2
        - V2 T2 , S V C (T M)
    accompanying-circumstance.1:
      say: S ο=DEFINITE Λέο=leo | V έτρεχε=run+IMPERFECT | P κατά_μήκος=along της=DEFINITE αποβάθρας=platform+GENITIVE , | V2 σφίγγοντας=clutch+CONVERB@accompanying-with(-οντας) | O2 το=DEFINITE εισιτήριό=ticket του=his | P2 στο=in+DEFINITE ένα=one χέρι=hand .
      also: S V P , V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
      not: σφίγγοντας > σφιγμένος / σφίξει / σφίξιμο @accompanying-with(-οντας)
    accompanying-circumstance.2:
      say: V περιμέναμε=wait+we+PAST | O το=DEFINITE τελευταίο=last λεωφορείο=bus | M με=with@accompanying-with(με) τα=DEFINITE δάχτυλά=finger μας=our μουδιασμένα=numb από=from>because-of το=DEFINITE κρύο=cold-noun .
      also:
        - M , V O
        - περιμέναμε το τελευταίο λεωφορείο με μουδιασμένα τα δάχτυλά μας από το κρύο
        - περιμέναμε το τελευταίο λεωφορείο με μουδιασμένα από το κρύο τα δάχτυλά μας
        - V , M , O
    accompanying-circumstance.3:
      say: S οι=DEFINITE δύο=two ηλικιωμένοι=elderly φίλοι=friend | V κάθονταν=sit+IMPERFECT | P στον=in+DEFINITE κήπο=garden , | V2 αναπολώντας=reminisce+CONVERB@accompanying-with(-ώντας) | O2 τα=DEFINITE νιάτα=youth τους=their .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P (V S) , V2 O2
        - V (S P) , V2 O2
      not: αναπολώντας > αναπολήσει / αναπόληση @accompanying-with(-ώντας) / να αναπολώντας @word-not-needed(να)
    accompanying-circumstance.4:
      say: X δεν=not | V μπορώ=can+i | Vb να=SUBJUNCTIVE συγκεντρωθώ=concentrate | O στη=at+DEFINITE>on δουλειά=work-noun [ μου=my ] | L2 με=with@accompanying-with(με_…_να) | S2 [ τα=DEFINITE ] αυτοκίνητα=car | V2 να=SUBJUNCTIVE κορνάρουν=honk | P2 έξω_από=outside-of το=DEFINITE παράθυρό=window μου=my .
      also: L2 S2 (V2 P2) , X V Vb O / X V Vb O L2 S2 P2 V2
      not: να κορνάρουν > κορνάροντας @accompanying-with(με_…_να) / κορνάρουν @word-needed(να) / να κορνάρει @verb-agrees
    accompanying-circumstance.5:
      say: S οι=DEFINITE επιβάτες=passenger | V κατέβηκαν=descend+AORIST>leave | P από=from το=DEFINITE αποπνικτικό=stuffy τρένο=train , | V2 γκρινιάζοντας=grumble+CONVERB@accompanying-with(-οντας) | M2 για=about τη=DEFINITE μεγάλη=big>long καθυστέρηση=delay .
      also:
        - V2 M2 , S V P / S , V2 M2 , V P
        - V (S P) , V2 M2
        - οι επιβάτες κατέβηκαν γκρινιάζοντας για τη μεγάλη καθυστέρηση από το αποπνικτικό τρένο
    story.1:
      say: V2 έχοντας=PERFECT+CONVERB κλείσει=close | O2 το=DEFINITE εστιατόριο=restaurant | T2 για=for το=DEFINITE βράδυ=evening>night , | S ο=DEFINITE Τομ=tom | V άκουσε=hear+AORIST | O κάτι=something | Vb να=SUBJUNCTIVE θροΐζει=rustle | P ανάμεσα=among στα=in+DEFINITE κουτιά=box .
    story.2:
      say: V προχώρησε_αθόρυβα=creep+he+AORIST | P προς=toward τον=DEFINITE ήχο=noise:ο_ήχος , | L2 με=with | S2 την=DEFINITE καρδιά=heart του=his | V2 να=SUBJUNCTIVE χτυπάει_δυνατά=pound-beat | M και=and ένα=INDEFINITE τηγάνι=frying-pan στο=in+DEFINITE χέρι=hand .
    story.3:
      say: M αντί=instead-of για=instead-of+PART κλέφτη=thief , | V βρήκε=find+he+AORIST | O ένα=INDEFINITE αδέσποτο=stray γατάκι=kitten | V2 να=SUBJUNCTIVE ροκανίζει=gnaw | O2 ένα=INDEFINITE κομμάτι=piece ψωμί=bread .
      clauses: 2=C
    story.4:
      say: V2 έχοντας=PERFECT+CONVERB φάει=eat | O2 το=DEFINITE καλύτερο=good+SUPERLATIVE ψάρι=fish του=DEFINITE+GENITIVE Τομ=tom , | S ο=DEFINITE μικρός=small επισκέπτης=visitor>guest | V αποκοιμήθηκε=fall-asleep+AORIST | P μέσα=inside-adv στο=in+DEFINITE καπέλο=hat του=his .
    story.5:
      say: S ο=DEFINITE μικροσκοπικός=tiny καλοφαγάς=gourmet | V δειπνεί=dine | T πλέον=now:πλέον | P εκεί=there | Tb κάθε=every βράδυ=evening | L2 και=and | X2 δεν=not | V2 έχει=PERFECT πληρώσει=pay | T2 ποτέ=never | O2 λογαριασμό=bill .
      clauses: 2=main
  questions:
    - Ποιος έκανε τον θόρυβο; | Ένα γατάκι. | Ένας κλέφτης. | Ένας σκαντζόχοιρος.
    - Πού αποκοιμήθηκε ο επισκέπτης; | Στο καπέλο του Τομ. | Σε ένα κουτί. | Στο τηγάνι.

reports:
  title: Αναφορές
  patterns:
    naming-an-action:
      name: Μιλάμε για μια πράξη σαν να είναι πράγμα
      shape: η …ση του … V O
      notes: action-as-noun-with(-ση) form-needed(GENITIVE)
      forms:
        - κατεδαφίζω το θέατρο → η κατεδάφιση του θεάτρου
        - ανακαλύπτω → η ανακάλυψη
    formal-links:
      name: Συνδέουμε ιδέες σε επίσημο ύφος
      shape:
        - λόγω … , S V
        - σύμφωνα με … , S V
        - ως προς … , S V
      notes: formal-link-with(λόγω) preposition-takes-case(λόγω,GENITIVE) formal-link-with(σύμφωνα_με)
  sentences:
    naming-an-action.1:
      say: S η=DEFINITE αποκατάσταση=restoration@action-as-noun-with(-ση) της=DEFINITE παλιάς=old γέφυρας=bridge+GENITIVE | V θα=FUTURE διαρκέσει=last-verb>take-time | T@duration-after-verb τουλάχιστον=at-least δύο=two χρόνια=year .
      also:
        - (T V) S
        - η αποκατάσταση της παλιάς γέφυρας θα διαρκέσει δύο χρόνια τουλάχιστον
        - η αποκατάσταση της παλιάς γέφυρας θα διαρκέσει δύο τουλάχιστον χρόνια
      not: της παλιάς γέφυρας > την παλιά γέφυρα / η παλιά γέφυρα / της παλιά γέφυρα @form-needed(GENITIVE)
    naming-an-action.2:
      say: S η=DEFINITE κατεδάφιση=demolition@action-as-noun-with(-ση) του=DEFINITE θεάτρου=theater+GENITIVE | V προκάλεσε=provoke+AORIST | O [ ένα=INDEFINITE ] κύμα=wave διαμαρτυριών=complaint:η_διαμαρτυρία+GENITIVE από=from τους=DEFINITE κατοίκους=resident της=DEFINITE περιοχής=area+GENITIVE>local .
      also:
        - O V S
        - η κατεδάφιση του θεάτρου προκάλεσε από τους κατοίκους της περιοχής ένα κύμα διαμαρτυριών
      not: του θεάτρου > το θέατρο / του θέατρο / το θεάτρου @form-needed(GENITIVE)
    naming-an-action.3:
      say: S η=DEFINITE τακτική=regular επιθεώρηση=inspection@action-as-noun-with(-ση) του=DEFINITE εξοπλισμού=equipment+GENITIVE | V μειώνει=reduce | M σημαντικά=substantially | O την=DEFINITE πιθανότητα=likelihood ατυχήματος=accident+GENITIVE .
      also:
        - S V O M
        - V M O S
      not: επιθεώρηση > επιθεωρώντας / επιθεωρεί / επιθεωρήσει @action-as-noun-with(-ση)
    naming-an-action.4:
      say: S η=DEFINITE συνεργασία=collaboration@action-as-noun-with(συνεργασία) μας=our με=with το=DEFINITE πανεπιστήμιο=university | V οδήγησε=lead-to+AORIST | O στην=to+DEFINITE ανακάλυψη=discovery [ ενός=INDEFINITE ] νέου=new:νέος είδους=species+GENITIVE .
      also: O V S
    naming-an-action.5:
      say: S η=DEFINITE αναστολή=suspension@action-as-noun-with(αναστολή) των=DEFINITE δρομολογίων=service-transport+GENITIVE του=DEFINITE+GENITIVE φέρι=ferry | V έχει=PERFECT αφήσει=leave-in-state | O αρκετά=several>a-few χωριά=village | C εντελώς=completely απομονωμένα=isolated .
      also:
        - S V C O
        - η αναστολή των δρομολογίων του φέρι έχει αφήσει αρκετά χωριά απομονωμένα εντελώς
    formal-links.1:
      say: M δεδομένων=in-view-of:δεδομένου@formal-link-with(δεδομένων) των=DEFINITE δομικών=structural ζημιών=damage+GENITIVE , | S η=DEFINITE βιβλιοθήκη=library | V θα=FUTURE παραμείνει=remain | C κλειστή=closed | T επ'_αόριστον=indefinitely .
      also:
        - M , S V T C / S V (C T) , M / S , M , V (C T)
        - S V C , M , T
    formal-links.2:
      say: R [ σας=you+GENITIVE ] | V γράφω=write+i | M σχετικά=with-regard-to@formal-link-with(σχετικά_με) με=with το=DEFINITE τιμολόγιο=invoice | O2 που=RELATIVE | V2 στείλατε=send+you+AORIST | T2 την=DEFINITE περασμένη=last-previous εβδομάδα=week .
      clauses: 2=in-M
      also:
        - M O2 V2 T2 R V
        - R V M O2 T2 V2
      not: σχετικά με > σχετικά / σχετικά από / σχετικό με @fixed-expression(σχετικά_με)
    formal-links.3:
      say: M λόγω=owing-to@formal-link-with(λόγω) τεχνικής=technical βλάβης=malfunction+GENITIVE@preposition-takes-case(λόγω,GENITIVE) , | V αναγκαστήκαμε=must:αναγκάζομαι+we+AORIST | Vb να=SUBJUNCTIVE αναβάλουμε=postpone | O το=DEFINITE ραντεβού=appointment σας=your .
      also:
        - V Vb O M / V , M , Vb O
        - V Vb , M , O
      not: τεχνικής βλάβης > τεχνική βλάβη / τεχνικής βλάβη / τεχνική βλάβης @preposition-takes-case(λόγω,GENITIVE)
    formal-links.4:
      say: M σύμφωνα=in-accordance-with@formal-link-with(σύμφωνα_με) με=with τους=DEFINITE νέους=new:νέος κανόνες=rule , | S όλοι=all οι=DEFINITE αιτούντες=applicant | V πρέπει=must | Vb να=SUBJUNCTIVE πληρούν=meet-satisfy | O τα=DEFINITE ίδια=same κριτήρια=criterion .
      also:
        - S V Vb O , M / S , M , V Vb O / S V , M , Vb O / M , V S Vb O
        - σύμφωνα με τους νέους κανόνες, οι αιτούντες πρέπει όλοι να πληρούν τα ίδια κριτήρια
        - σύμφωνα με τους νέους κανόνες, οι αιτούντες πρέπει να πληρούν όλοι τα ίδια κριτήρια
      not: σύμφωνα με > σύμφωνα / σύμφωνα από / σύμφωνα για @fixed-expression(σύμφωνα_με)
    formal-links.5:
      say: M ως_προς=in-terms-of@formal-link-with(ως_προς) το=DEFINITE κόστος=cost-noun , | S η=DEFINITE διαφορά=difference [ μεταξύ=between:μεταξύ ] των=DEFINITE δύο=two επιλογών=option+GENITIVE | V είναι=be | C αμελητέα=negligible .
      also:
        - S (M V-C)
        - η διαφορά ως προς το κόστος μεταξύ των δύο επιλογών είναι αμελητέα
        - M , (V C) S / (V C) S M
    story.1:
      say: S η=DEFINITE αναφορά=report της=DEFINITE Νίνας=nina+GENITIVE | V έδειξε=show+AORIST | L2 ότι=that-clause | S2 η=DEFINITE αφαίρεση=removal της=DEFINITE άγριας=wild βλάστησης=vegetation+GENITIVE | V2 ήταν=be+PAST | C2 επιβλαβής=detrimental | M2 για=for τις=DEFINITE μέλισσες=bee της=DEFINITE πόλης=town+GENITIVE .
      clauses: 2=O
    story.2:
      say: M λαμβάνοντας_υπόψη=in-view-of αυτά=this τα=DEFINITE αποτελέσματα=result , | V συνιστώ=recommend+i | V2 να=SUBJUNCTIVE δημιουργηθεί=create+PASSIVE | S2 ένα=INDEFINITE λιβάδι=meadow | P3 όπου=where-link>where | V3 θα=FUTURE μπορούν=can | V3b να=SUBJUNCTIVE ευδοκιμούν=flourish | S3 αγριολούλουδα=wildflower .
      clauses: 2=O 3=in-S2
    story.3:
      say: M λόγω=owing-to οικονομικών=financial περιορισμών=constraint+GENITIVE , | S ο=DEFINITE δήμος=town:ο_δήμος | V μπόρεσε=can+AORIST | Vb να=SUBJUNCTIVE προσφέρει=offer | O μόνο=only ένα=INDEFINITE βραβείο=prize για=for τον=DEFINITE κήπο=garden με=with τις=DEFINITE περισσότερες=more>most μέλισσες=bee .
    story.4:
      say: T ύστερα_από=after:ύστερα_από μεθοδική=methodical επιθεώρηση=inspection σαράντα=forty κήπων=garden+GENITIVE , | S οι=DEFINITE κριτές=judge-contest | V ανακοίνωσαν=announce+AORIST | O την=DEFINITE απόφασή=decision τους=their .
    story.5:
      say: C νικητής=winner | V ήταν=be+PAST | S@new-subject-last ο=DEFINITE Ομάρ=omar , | S2 ο_οποίος=RELATIVE | X2 απλώς=simply | V2 είχε=PAST_PERFECT ξεχάσει=forget | V2b να=SUBJUNCTIVE κόψει=cut | O2 το=DEFINITE γρασίδι=grass του=his | T2 από=since τον=DEFINITE Απρίλιο=april .
      clauses: 2=in-S
  questions:
    - Γιατί δεν δημιούργησε ο δήμος το λιβάδι; | Δεν είχε χρήματα. | Δεν είχε γη. | Αμφισβητούσε την αναφορά.
    - Γιατί κέρδισε ο Ομάρ; | Δεν είχε κόψει το γρασίδι του. | Είχε φυτέψει τριανταφυλλιές. | Είχε αγοράσει μέλισσες.

careful-claims:
  title: Προσεκτικές διατυπώσεις
  patterns:
    tendencies-and-appearances:
      name: Περιγράφουμε τάσεις και εντυπώσεις
      shape:
        - S τείνει να V
        - S φαίνεται να V
      notes: tendency-with(τείνω_να) seeming-with(φαίνεται_να)
    partial-denial:
      name: Αρνούμαστε μόνο ένα μέρος μιας ιδέας
      shape:
        - S δεν είναι απαραίτητα C
        - δεν είναι ότι V , απλώς V
      notes: partial-denial-with(δεν_…_απαραίτητα) partial-denial-with(δεν_είναι_ότι)
  sentences:
    tendencies-and-appearances.1:
      say: S οι=DEFINITE άνθρωποι=people με=with καθιστική=sedentary δουλειά=job | V τείνουν=tend@tendency-with(τείνω_να) | Vb να=SUBJUNCTIVE υποφέρουν=suffer | M από=from πόνους=pain στην=in+DEFINITE πλάτη=back-body και=and κόπωση=fatigue .
      also: οι άνθρωποι με καθιστική δουλειά τείνουν να υποφέρουν από κόπωση και πόνους στην πλάτη
      not: τείνουν να υποφέρουν > τείνουν υποφέρουν @word-needed(να) / τείνει να υποφέρουν / τείνουν να υποφέρει @verb-agrees
    tendencies-and-appearances.2:
      say: S το=DEFINITE νέο=new:νέος φάρμακο=medicine | V φαίνεται=seem@seeming-with(φαίνεται_να) | Vb να=SUBJUNCTIVE ανακουφίζει=alleviate | O τον=DEFINITE πόνο=pain | L2 χωρίς=without | V2 να=SUBJUNCTIVE προκαλεί=cause | O2 σοβαρές=serious παρενέργειες=side-effect .
      also: V S Vb O L2 V2 O2 / L2 V2 O2 , S V Vb O / S , L2 V2 O2 , V Vb O
      not: να ανακουφίζει > ανακουφίζοντας / ανακουφίσει @seeming-with(φαίνεται_να) / να ανακουφίζουν @verb-agrees
    tendencies-and-appearances.3:
      say: V τείνω=tend+i@tendency-with(τείνω_να) | Vb να=SUBJUNCTIVE εμπιστεύομαι=trust | O τη=DEFINITE διαίσθησή=intuition μου=my | L2 όταν=when-link | V2 πρέπει=must | V2b να=SUBJUNCTIVE αποφασίσω=decide+i | M2 γρήγορα=quickly .
      also:
        - L2 V2 V2b M2 , V Vb O
        - V , L2 V2 V2b M2 , Vb O / V Vb O L2 V2 M2 V2b
      not: να εμπιστεύομαι > εμπιστεύομαι @word-needed(να) / ότι εμπιστεύομαι @verb-linker(να) / να εμπιστεύεται @verb-agrees
    tendencies-and-appearances.4:
      say: S αυτός=this ο=DEFINITE πίνακας=painting | V φαίνεται=seem@seeming-with(φαίνεται_να) | Vb να=SUBJUNCTIVE απεικονίζει=portray | O μια=INDEFINITE οικογένεια=family χωρικών=peasant+GENITIVE | S2 που=RELATIVE | V2 επιστρέφει=return | P2 από=from τα=DEFINITE χωράφια=field .
      clauses: 2=in-O
      also:
        - V S Vb O S2 V2 P2
        - ο πίνακας αυτός φαίνεται να απεικονίζει μια οικογένεια χωρικών που επιστρέφει από τα χωράφια
    tendencies-and-appearances.5:
      say: S οι=DEFINITE φοιτητές=student | V είναι=be | C πιο=more:πιο πιθανό=likely@tendency-with(είναι_πιο_πιθανό_να) | Vb να=SUBJUNCTIVE ονειροπολούν=daydream | L2 όταν=when-link | S2 τα=DEFINITE μαθήματα=lesson | V2 είναι=be | C2 πολύωρα=long:πολύωρος και=and μονότονα=monotonous .
      also:
        - V C (S Vb) L2 S2 V2 C2 / L2 S2 V2 C2 , (S V C Vb / V C (S Vb))
        - οι φοιτητές είναι πιο πιθανό να ονειροπολούν όταν τα μαθήματα είναι μονότονα και πολύωρα
        - (S V C Vb / V C (S Vb)) L2 V2 C2 S2 / S , L2 S2 V2 C2 , V C Vb
        - όταν τα μαθήματα είναι μονότονα και πολύωρα, οι φοιτητές είναι πιο πιθανό να ονειροπολούν
        - είναι πιο πιθανό οι φοιτητές να ονειροπολούν όταν τα μαθήματα είναι μονότονα και πολύωρα
    partial-denial.1:
      say: S τα=DEFINITE ακριβά=expensive υλικά=material | X δεν=not | V είναι=be | Xb απαραίτητα=necessarily@partial-denial-with(δεν_…_απαραίτητα) | C πιο=more:πιο ανθεκτικά=durable | M από=than τα=DEFINITE φτηνά=cheap .
      also:
        - X V Xb (S C) M
        - S X V C Xb M / X V S Xb C M
      not: δεν είναι > είναι δεν @negation-before-verb / όχι είναι / μην είναι @negation-with(δεν)
    partial-denial.2:
      say: X δεν=not | V είναι=be@partial-denial-with(δεν_είναι_ότι) | L2 ότι=that-clause | V2 είμαι=be+i | C2 κυνική=cynical , | X3 απλώς=simply | V3 χρειάζομαι=need+i | O3 αξιόπιστα=credible στοιχεία=evidence .
      clauses: 2=C 3=main
      also:
        - X V L2 V2 C2 , V3 X3 O3
        - δεν είναι ότι είμαι κυνική, απλώς χρειάζομαι στοιχεία αξιόπιστα
        - δεν είμαι κυνική, απλώς χρειάζομαι αξιόπιστα στοιχεία
      not: είναι ότι > είναι να / είναι τι / είναι αν @partial-denial-with(δεν_είναι_ότι)
    partial-denial.3:
      say: X δεν=not@partial-denial-with(δεν_…_όλα) | V είναι=be | C ηθικά=ethical | S όλα=everything | O2 όσα=RELATIVE | V2 μπορεί=can | V2b να=SUBJUNCTIVE κάνει=do | M2 νόμιμα=legally | S2 μια=INDEFINITE εταιρεία=company .
      clauses: 2=in-S
      also:
        - X V C S O2 (V2 (V2b M2 S2) / S2 V2 (V2b M2)) / X V S O2 (V2 (V2b M2 S2) / S2 V2 (V2b M2)) C
    partial-denial.4:
      say: X δεν=not | V είμαστε=be+we | C απολύτως=entirely@partial-denial-with(δεν_…_απολύτως) πεπεισμένοι=convinced | L2 ότι=that-clause | S2 τα=DEFINITE πλεονεκτήματα=advantage | V2 υπερτερούν=outweigh | O2 των=DEFINITE μειονεκτημάτων=drawback+GENITIVE@verb-takes-case(υπερτερώ,GENITIVE) .
      clauses: 2=O
      also: δεν είμαστε πεπεισμένοι απολύτως ότι τα πλεονεκτήματα υπερτερούν των μειονεκτημάτων
      not: απολύτως > απόλυτοι / απόλυτο / απόλυτη @adverb-with(-ως)
    partial-denial.5:
      say: S οι=DEFINITE πιο=more:πιο>most καταρτισμένοι=knowledgeable ειδικοί=expert | X δεν=not | V είναι=be | T πάντα=always@partial-denial-with(δεν_…_πάντα) | C [ και=and>also ] οι=DEFINITE καλύτεροι=good+SUPERLATIVE δάσκαλοι=teacher .
      also:
        - X V T S C
        - S X V C T / X V S T C
    story.1:
      say: M γεμάτος=full>feel ανησυχία=apprehensive:η_ανησυχία , | S ο=DEFINITE Λέο=leo | V ζήτησε=ask-request+AORIST | R από=from τη=DEFINITE Σάρα=sara | O την=DEFINITE ειλικρινή=candid γνώμη=opinion της=her για=about το=DEFINITE πρώτο=first κεφάλαιο=chapter του=DEFINITE μυθιστορήματός=novel+GENITIVE του=his .
    story.2:
      say: X δεν=not | V είναι=be | L2 ότι=that-clause | S2 το=DEFINITE κεφάλαιο=chapter | V2 είναι=be | C2 κακό=bad , | L3 αλλά=but | S3 η=DEFINITE ηρωίδα=heroine σου=your | V3 τείνει=tend | V3b να=SUBJUNCTIVE γίνεται=become>be | C3 τρομερά=terribly σαρκαστική=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S αυτό=this>that | X δεν=not | V είναι=be | Xb απαραίτητα=necessarily | C ελάττωμα=flaw , | L2 αφού=because:αφού | V2 σώζει=save+she | O2 και=and>also ζωές=life | T2 κάθε=every μέρα=day .
    story.4:
      say: S η=DEFINITE Σάρα=sara | V συνέχισε=continue+AORIST | Vb να=SUBJUNCTIVE διαβάζει=read | L2 και=and | V2 ανακάλυψε=discover+AORIST | L3 ότι=that-clause | S3 η=DEFINITE ηρωίδα=heroine | V3 είχε=have+PAST | O3 έναν=INDEFINITE ξεχασιάρη=forgetful σύζυγο=husband με=with κιθάρα=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X τώρα_που_το_ξανασκέφτομαι=on-reflection , | V φαίνεται=seem+she | C πολύ=very οξυδερκής=perceptive γυναίκα=woman , με=with απέραντη=immense υπομονή=patience .
  questions:
    - Τι επικρίνει στην αρχή η Σάρα; | Τον σαρκασμό της ηρωίδας. | Την αργή πλοκή. | Τις μεγάλες περιγραφές.
    - Γιατί αλλάζει γνώμη η Σάρα; | Αναγνωρίζει τον εαυτό της. | Ο Λέο ξαναγράφει το κεφάλαιο. | Ο Ομάρ επαινεί το βιβλίο.

negotiating:
  title: Διαπραγματεύσεις
  patterns:
    setting-terms:
      name: Θέτουμε τους όρους μιας συμφωνίας
      shape:
        - θα V O , με τον όρο να V
        - θα V O , με την προϋπόθεση ότι θα V
      notes: provided-with(με_τον_όρο_να) provided-with(με_την_προϋπόθεση_ότι)
    taking-precautions:
      name: Προνοούμε για ό,τι μπορεί να πάει στραβά
      shape:
        - V O σε περίπτωση που V S
        - V O , αλλιώς θα V
      notes: in-case-with(σε_περίπτωση_που) otherwise-with(αλλιώς)
  sentences:
    setting-terms.1:
      say: V θα=FUTURE υπογράψουμε=sign+we | O το=DEFINITE συμβόλαιο=contract , | L2 με_τον_όρο=on-condition-that@provided-with(με_τον_όρο_να) | V2 να=SUBJUNCTIVE επισκευάσετε=repair+you | O2 τα=DEFINITE υδραυλικά=plumbing .
      also: L2 V2 O2 , V O
      not: να επισκευάσετε > επισκευάσετε @word-needed(να) / που επισκευάσετε / επισκευάζοντας @provided-with(με_τον_όρο_να)
    setting-terms.2:
      say: V θα=FUTURE αλλάξω=change+i>swap+i | O βάρδια=shift | M μαζί=together>with σου=you , | L2 με_την_προϋπόθεση=provided-that@provided-with(με_την_προϋπόθεση_ότι) ότι=that-clause | V2 θα=FUTURE ενημερώσεις=update+you>tell+you | T2 από_πριν=beforehand | O2 την=DEFINITE υπεύθυνη=manager:η_υπεύθυνη .
      also: V (O M) , L2 V2 (T2 O2) / L2 V2 (T2 O2) , V (O M)
      not: ότι θα > ότι @word-needed(θα) / τι θα / θα ότι @provided-with(με_την_προϋπόθεση_ότι)
    setting-terms.3:
      say: S οι=DEFINITE επισκέπτες=visitor | V μπορούν=may-allowed | Vb να=SUBJUNCTIVE μπαίνουν=enter | P στο=in+DEFINITE εργαστήριο=laboratory , | L2 με_τον_όρο=on-condition-that@provided-with(με_τον_όρο_να) | V2 να=SUBJUNCTIVE συμμορφώνονται=comply+they | O2 με=with τους=DEFINITE κανόνες=rule ασφαλείας=safety+GENITIVE .
      also:
        - L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P
        - V S Vb P , L2 V2 O2
    setting-terms.4:
      say: V κληροδότησε=bequeath+she+AORIST | O το=DEFINITE σπίτι=house της=her | R στον=to+DEFINITE δήμο=town:ο_δήμος , | L2 με_τον_όρο=on-condition-that@provided-with(με_τον_όρο_να) | V2 να=SUBJUNCTIVE γίνει=become+it | C2 βιβλιοθήκη=library .
      also: V R O , L2 V2 C2 / L2 V2 C2 , V (O R)
      not: να γίνει > γίνει @word-needed(να) / έγινε / να έγινε @demand-takes-form(SUBJUNCTIVE)
    setting-terms.5:
      say: S η=DEFINITE τράπεζα=bank | V θα=FUTURE χρηματοδοτήσει=finance-verb | O το=DEFINITE έργο=project , | L2 εφόσον=provided-that:εφόσον@provided-with(εφόσον) | O2 το=it | V2 επιβλέπει=oversee | S2 [ ένας=INDEFINITE ] έμπειρος=experienced μηχανικός=engineer .
      also:
        - S V O , L2 S2 O2 V2 / L2 (S2 O2-V2) , S V O
        - S , L2 (S2 O2-V2) , V O
    taking-precautions.1:
      say: V κρατήστε=keep+IMPERATIVE | O [ ένα=INDEFINITE ] αντίγραφο=copy της=DEFINITE συμφωνίας=agreement+GENITIVE , | L2 σε_περίπτωση=in-case@in-case-with(σε_περίπτωση_που) που=in-case+PART | S2 ο=DEFINITE εργολάβος=contractor | V2 αλλάξει_γνώμη=change-mind+SUBJUNCTIVE .
      also: V O , L2 V2 S2 / L2 (S2 V2) , V O
      not: που > ότι / αν / πού @fixed-expression(σε_περίπτωση_που)
    taking-precautions.2:
      say: V πρέπει=must | Vb να=SUBJUNCTIVE επιβεβαιώσουμε=confirm+we | O την=DEFINITE κράτηση=booking | T σήμερα=today , | L2 αλλιώς=otherwise@otherwise-with(αλλιώς) | V2 θα=FUTURE χάσουμε=forfeit+we | O2 την=DEFINITE προκαταβολή=deposit [ μας=our ] .
      clauses: 2=main
      also: (V Vb T / (T V) Vb) O , L2 V2 O2
      not: αλλιώς > άλλο / εκτός / άλλος @otherwise-with(αλλιώς)
    taking-precautions.3:
      say: V έφερα=bring+i+AORIST | O μερικά=a-few δείγματα=sample , | L2 σε_περίπτωση=in-case@in-case-with(σε_περίπτωση_που) που=in-case+PART | S2 οι=DEFINITE πελάτες=client | V2 θελήσουν=want+SUBJUNCTIVE | V2b να=SUBJUNCTIVE συγκρίνουν=compare | O2 [ τα=DEFINITE ] χρώματα=color .
      also:
        - V O , L2 V2 S2 V2b O2 / L2 (S2 V2) V2b O2 , V O
        - V O , L2 V2 V2b O2 S2
      not: θελήσουν > να θελήσουν @word-not-needed(να) / θέλοντας @subjunctive-for-future(σε_περίπτωση_που) / θελήσει @verb-agrees
    taking-precautions.4:
      say: P σε=at αυτή=this την=DEFINITE αγορά=market | V πρέπει=must | Vb να=SUBJUNCTIVE παζαρεύεις=haggle+you , | L2 αλλιώς=otherwise@otherwise-with(αλλιώς) | V2 θα=FUTURE πληρώσεις=pay+you | O2 τα_διπλά=twice:τα_διπλά .
      clauses: 2=main
      also:
        - V (Vb P) , L2 V2 O2
        - P V Vb , L2 O2 V2
    taking-precautions.5:
      say: X [ παρακαλώ=please ] , | V διατυπώστε=formulate+IMPERATIVE | M με_σαφήνεια=clearly:με_σαφήνεια | O τις=DEFINITE απαιτήσεις=requirement σας=your , | L2 διαφορετικά=otherwise:διαφορετικά@otherwise-with(διαφορετικά) | V2 θα=FUTURE υπάρξουν=exist | S2 παρεξηγήσεις=misunderstanding | T2 από=from την=DEFINITE αρχή=outset .
      clauses: 2=main
      also: (X , V (M O) / V , X , (M O) / V (M O) , X) , L2 (V2 (S2 T2) / T2 V2 S2)
    story.1:
      say: S η=DEFINITE Μία=mia | V ήθελε=want+IMPERFECT | Vb να=SUBJUNCTIVE νοικιάσει=rent-verb | O το=DEFINITE άδειο=empty εργαστήριο=workshop του=DEFINITE+GENITIVE κυρίου_Σίλβα=mr-silva , | L2 αλλά=but | V2 φοβόταν=fear-verb+IMPERFECT | L3 ότι=that-clause | S3 η=DEFINITE τιμή=price | V3 θα=CONDITIONAL ήταν=be | C3 απαγορευτική=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V ετοίμασε=prepare+she+AORIST | O έναν=INDEFINITE περίτεχνο=elaborate λόγο=speech , | L2 σε_περίπτωση_που=in-case | V2 χρειαζόταν=need+IMPERFECT>must | V2b να=SUBJUNCTIVE παζαρέψει=haggle | M2 μαζί=together>with του=he .
    story.3:
      say: V μπορείτε=may-allowed+you | Vb να=SUBJUNCTIVE το=it χρησιμοποιείτε=use | M δωρεάν=for-free , | L2 με_τον_όρο=on-condition-that | V2 να=SUBJUNCTIVE πίνετε=drink+you | O2 τσάι=tea | M2 μαζί=together>with μου=i | T2 τις=DEFINITE Κυριακές=sunday .
    story.4:
      say: V πρέπει=must | Vb να=SUBJUNCTIVE με=i+ACCUSATIVE αφήσετε=let+you | Vc να=SUBJUNCTIVE φέρνω=bring+i | O το=DEFINITE κέικ=cake:το_κέικ , | L2 αλλιώς=otherwise | X2 δεν=not | V2 μπορώ=can+i | V2b να=SUBJUNCTIVE δεχτώ=accept | O2 την=DEFINITE προσφορά=offer-noun σας=your .
      clauses: 2=main
    story.5:
      say: S το=DEFINITE κυριακάτικο=sunday:κυριακάτικος τσάι=tea τους=their | V έγινε=become+AORIST | C το=DEFINITE μοναδικό=only-adj ραντεβού=appointment | P2 στο_οποίο=at+RELATIVE | S2 η=DEFINITE Μία=mia | X2 δεν=not | V2 αργούσε=late:αργώ+IMPERFECT | T2 ποτέ=never .
      clauses: 2=in-C
  questions:
    - Τι ζητάει ο κύριος Σίλβα ως αντάλλαγμα; | Παρέα τις Κυριακές. | Βοήθεια στον κήπο. | Ένα μικρό ενοίκιο.
    - Σε τι επιμένει η Μία; | Να φέρνει το κέικ. | Να βάψει τους τοίχους. | Να υπογράψουν συμβόλαιο.

drama:
  title: Δράμα
  patterns:
    instant-succession:
      name: Το ένα γεγονός αμέσως μετά το άλλο
      shape:
        - δεν πρόλαβα να V και V
        - πριν καλά καλά V , V
      notes: as-soon-as-with(δεν_πρόλαβα_να_…_και) as-soon-as-with(πριν_καλά_καλά)
    not-until-then:
      name: Τονίζουμε πόσο αργά γίνεται κάτι
      shape:
        - μόνο όταν V , V O
        - δεν V παρά μόνο όταν V
      notes: only-after-with(μόνο_όταν) only-after-with(μόνο_αφού)
  sentences:
    instant-succession.1:
      say: X δεν=not | V προλάβαμε=manage:προλαβαίνω+we>no-sooner+we@as-soon-as-with(δεν_προλάβαμε_να_…_και) | Vb να=SUBJUNCTIVE μπούμε=enter>climb | P στο=in+DEFINITE>into κανό=canoe | L2 και=and>than | V2 άρχισε=begin+it+AORIST | V2b να=SUBJUNCTIVE βουλιάζει=sink-verb .
      clauses: 2=main
      not: και > από / παρά / ότι @as-soon-as-with(δεν_προλάβαμε_να_…_και)
    instant-succession.2:
      say: L2 πριν_καλά_καλά=no-sooner@as-soon-as-with(πριν_καλά_καλά) | V2 φτάσει=reach+SUBJUNCTIVE | S2 η=DEFINITE καταιγίδα=storm | P2 στην=at+DEFINITE πόλη=town , | S τα=DEFINITE φώτα=light-lamp | V άρχισαν=begin+AORIST | Vb να=SUBJUNCTIVE τρεμοπαίζουν=flicker .
      also:
        - L2 (V2 (S2 P2) / S2 V2 P2) , (S V Vb / V (S Vb)) / S V Vb L2 (V2 (S2 P2) / S2 V2 P2)
        - S2 L2 V2 P2 , S V Vb / S , L2 V2 S2 P2 , V Vb
      not: φτάσει > έφτασε / φτάνοντας / έφτανε @verb-form-after(πριν,SUBJUNCTIVE)
    instant-succession.3:
      say: X δεν=not | V πρόλαβα=manage:προλαβαίνω+i>hardly+i@as-soon-as-with(δεν_πρόλαβα_να_…_και) | Vb να=SUBJUNCTIVE ανοίξω=open | O την=DEFINITE αυλόπορτα=gate | L2 και=and>when-link | O2 μου=i+GENITIVE@verb-takes-case(επιτίθεμαι,GENITIVE) | V2 επιτέθηκε=attack+AORIST | S2@new-subject-last μια=INDEFINITE αγριεμένη=ferocious χήνα=goose .
      clauses: 2=main
      also: X V Vb O L2 S2 O2 V2
      not: να ανοίξω > ανοίξω @word-needed(να) / να άνοιξα @verb-form-after(να,SUBJUNCTIVE) / ανοίγοντας @verb-linker(να)
    instant-succession.4:
      say: X δεν=not | V πρόλαβαν=manage:προλαβαίνω+they>no-sooner+they@as-soon-as-with(δεν_πρόλαβαν_να_…_και) | Vb να=SUBJUNCTIVE αγοράσουν=buy | O τις=DEFINITE μετοχές=share-stock | L2 και=and>than | S2 η=DEFINITE τιμή=price | V2 κατρακύλησε=plummet+AORIST .
      clauses: 2=main
      also: X V Vb O L2 V2 S2
    instant-succession.5:
      say: L2 πριν_καλά_καλά=no-sooner>barely@as-soon-as-with(πριν_καλά_καλά) | V2 βάλει=put+SUBJUNCTIVE | S2 ο=DEFINITE Τομ=tom | O2 το=DEFINITE ψάρι=fish | P2 στο=at+DEFINITE>on τραπέζι=table , | S η=DEFINITE γάτα=cat | V χίμηξε=pounce+AORIST | P πάνω=on του=it+GENITIVE .
      also:
        - (L2 (S2 V2) / S2 L2 V2) (O2 P2) , (S V-P) / S V P L2 (V2 S2) O2 P2
        - L2 V2 O2 P2 S2 , (S V-P) / L2 (V2 S2) O2 P2 , V S P
    not-until-then.1:
      say: L2 μόνο=only@only-after-with(μόνο_αφού) αφού=after:αφού | V2 πλήρωσα=pay+i+AORIST | V συνειδητοποίησα=realize+i+AORIST | C3 πόσο=how-much>how αφελής=naive | V3 ήμουν=be+i+PAST .
      clauses: 3=O
      also:
        - V C3 V3 L2 V2
        - V , L2 V2 , C3 V3
      not: αφού πλήρωσα > αφού πληρώσω @tense-matches-time / αφού πληρώνοντας @form-needed(AORIST) / αφού να πλήρωσα @word-not-needed(να)
    not-until-then.2:
      say: L2 μόνο=only@only-after-with(μόνο_όταν) όταν=when-link>until | V2 διαλύθηκε=clear-disperse+AORIST | S2 η=DEFINITE ομίχλη=fog | V είδαμε=see+we+AORIST | O τη=DEFINITE σιλουέτα=silhouette του=DEFINITE κάστρου=castle+GENITIVE .
      also: L2 S2 V2 V O / V O L2 (V2 S2)
      not: μόνο όταν > όχι μέχρι / μόνο μέχρι / μόνο πότε @only-after-with(μόνο_όταν)
    not-until-then.3:
      say: T μόνο=only@only-after-with(μόνο_ύστερα_από) ύστερα_από=after:ύστερα_από μακρά=long:μακρός έρευνα=investigation | V παραδέχτηκε=admit+AORIST | S ο=DEFINITE διευθυντής=director | L2 ότι=that-clause | V2 έπαιρνε=take+IMPERFECT | O2 μίζες=bribe .
      clauses: 2=O
      also:
        - (T S) V L2 V2 O2 / S V (T L2-V2-O2)
        - T S V L2 V2 O2
    not-until-then.4:
      say: S αυτοί=this οι=DEFINITE σπόροι=seed | X δεν=not | V θα=FUTURE φυτρώσουν=sprout | L2 παρά=than:παρά>until@only-after-with(δεν_…_παρά_μόνο_όταν) [ μόνο=only ] όταν=when-link | V2 ζεσταθεί=warm:ζεσταίνομαι | M2 αρκετά=enough | S2 το=DEFINITE χώμα=soil .
      also:
        - (S X-V) L2 (S2 V2 M2 / V2 (S2 M2))
        - οι σπόροι αυτοί δεν θα φυτρώσουν παρά μόνο όταν ζεσταθεί αρκετά το χώμα
        - αυτοί οι σπόροι θα φυτρώσουν μόνο όταν ζεσταθεί αρκετά το χώμα
        - αυτοί οι σπόροι θα φυτρώσουν μόνο όταν το χώμα ζεσταθεί αρκετά
        - οι σπόροι αυτοί θα φυτρώσουν μόνο όταν ζεσταθεί αρκετά το χώμα
        - μόνο όταν ζεσταθεί αρκετά το χώμα θα φυτρώσουν αυτοί οι σπόροι
        - μόνο όταν το χώμα ζεσταθεί αρκετά θα φυτρώσουν αυτοί οι σπόροι
        - οι σπόροι αυτοί δεν θα φυτρώσουν παρά μόνο όταν το χώμα ζεσταθεί αρκετά
    not-until-then.5:
      say: L2 μόνο=only@only-after-with(μόνο_όταν) όταν=when-link | V2 φτάσετε=reach+you-plural+SUBJUNCTIVE | P2 στην=at+DEFINITE κορυφή=summit | V θα=FUTURE δείτε=see+you-plural | O ολόκληρο=whole το=DEFINITE πανόραμα=panorama .
      also:
        - V O L2 V2 P2
        - μόνο όταν φτάσετε στην κορυφή θα δείτε το πανόραμα ολόκληρο
      not: φτάσετε > φτάσατε / φτάνατε / φτάστε @subjunctive-for-future(όταν)
    story.1:
      say: X δεν=not | V πρόλαβε=manage:προλαβαίνω>no-sooner | S ο=DEFINITE Λέο=leo | Vb να=SUBJUNCTIVE φτάσει=reach | P στη=at+DEFINITE γέφυρα=bridge | L2 και=and>than | V2 είδε=see+he+AORIST | O2 ένα=INDEFINITE μικρό=small χέρι=hand | P2 στο=in+DEFINITE ποτάμι=river .
      clauses: 2=main
    story.2:
      say: V βούτηξε=plunge+he+AORIST | M ενστικτωδώς=instinctively | P στο=in+DEFINITE παγωμένο=icy νερό=water | L2 και=and | V2 πάλεψε=fight+AORIST | M2 λυσσαλέα=fiercely | M2b με=with>against το=DEFINITE ρεύμα=current-water .
      clauses: 2=main
    story.3:
      say: L2 μόνο=only αφού=after:αφού | V2 γύρισε=return:γυρίζω+he+AORIST>back+he | M2 κολυμπώντας=swim+CONVERB | V πρόσεξε=notice+he+AORIST | L3 ότι=that-clause | V3 είχε=PAST_PERFECT σώσει=rescue | O3 μια=INDEFINITE μεγάλη=large κούκλα=doll .
      clauses: 3=O
    story.4:
      say: S η=DEFINITE κατάσταση=situation | V φαινόταν=seem+IMPERFECT | C γελοία=ludicrous , | L2 ώσπου=until:ώσπου | S2 η=DEFINITE μικρή=small κόρη=daughter της=DEFINITE Σάρας=sara+GENITIVE | V2 έτρεξε=run+AORIST | P2 κοντά=near>toward του=he | M2 κλαίγοντας=cry+CONVERB>tear .
    story.5:
      say: T όλη=all μέρα=day | V ψάχνει=search+she | O αυτή=this>that την=DEFINITE κούκλα=doll , | L2 οπότε=so | T2 τώρα=now | V2 είσαι=be+you | C2 ο=DEFINITE ήρωάς=hero της=her .
      clauses: 2=main
  questions:
    - Τι έβγαλε ο Λέο από το ποτάμι; | Μια κούκλα. | Ένα παιδί. | Έναν σκύλο.
    - Ποια χάρηκε πιο πολύ με τη διάσωση; | Η κόρη της Σάρας. | Η μικρή αδερφή του Τομ. | Η προϊσταμένη της Μίας.

likeness:
  title: Ομοιότητες
  patterns:
    imagined-likeness:
      name: Παρομοιάζουμε με κάτι φανταστικό
      shape:
        - S V σαν να V
        - S V λες και V
      notes: as-if-with(σαν_να) as-if-with(λες_και)
    drawing-a-parallel:
      name: Κάνουμε έναν παραλληλισμό
      shape: όπως S V O , έτσι και S V O
      notes: just-as-with(όπως) correlative-opens-main(έτσι)
  sentences:
    imagined-likeness.1:
      say: V μιλάει=talk+he | R στους=to+DEFINITE συναδέλφους=colleague [ του=his ] | L2 σαν=as-if@as-if-with(σαν_να) | V2 να=SUBJUNCTIVE ήταν=be+they@past-form-for-unreal | C2 υφιστάμενοί=subordinate του=his .
      also: R V L2 V2 C2 / L2 V2 C2 V R
      not: σαν να > σαν αν / σαν ότι / όπως να @as-if-with(σαν_να)
    imagined-likeness.2:
      say: V χαμογέλασε=smile+she+AORIST | M αυτάρεσκα=smugly , | L2 σαν=as-if@as-if-with(σαν_να) | V2 να=SUBJUNCTIVE ήξερε=know+she+PAST | O2 την=DEFINITE απάντηση=answer-noun | T2 από=from την=DEFINITE αρχή=beginning .
      also: (V M) , L2 V2 (O2 T2) / L2 V2 (O2 T2) , V M
      not: σαν να > σαν θα / ως να / σαν ότι @as-if-with(σαν_να)
    imagined-likeness.3:
      say: M γιατί=why | O με=i+ACCUSATIVE | V κοιτάζεις=look+you | L2 λες=as-if:λες_και@as-if-with(λες_και) και=as-if:λες_και+PART | V2 είπα=say+i+AORIST | O2 κάτι=something άκομψο=insensitive ;
      not: λες και > λες να / και λες / λέω και @fixed-expression(λες_και)
    imagined-likeness.4:
      say: S το=DEFINITE παλιό=old πλυντήριο=washing-machine | V βροντάει=rumble | L2 σαν=as-if@as-if-with(σαν_να) | V2 να=SUBJUNCTIVE περνάει=pass | S2 [ ένα=INDEFINITE ] τρένο=train | P2 μέσα_από=through την=DEFINITE κουζίνα=kitchen .
      also:
        - (S V) L2 V2 (S2 P2)
        - S V L2 S2 V2 P2
    imagined-likeness.5:
      say: V χρησιμοποιούμε=use+we | O [ το=DEFINITE ] νερό=water | L2 σαν=as-if@as-if-with(σαν_να) | V2 να=SUBJUNCTIVE ήταν=be@past-form-for-unreal | C2 ανεξάντλητοι=limitless | S2 οι=DEFINITE πόροι=resource του=DEFINITE πλανήτη=planet+GENITIVE μας=our .
      also:
        - V O L2 (S2 V2) C2
        - L2 V2 C2 S2 , V O
    drawing-a-parallel.1:
      say: L2 όπως=just-as@just-as-with(όπως) | S2 ο=DEFINITE δρομέας=runner | V2 χρειάζεται=need | O2 αντοχή=stamina , | L@correlative-opens-main(έτσι) έτσι=thus | S [ και=and>also ] ο=DEFINITE συγγραφέας=writer | V χρειάζεται=need | O υπομονή=patience .
      also:
        - L2 (S2 V2) O2 , L (S V) O
        - ο συγγραφέας χρειάζεται υπομονή, όπως και ο δρομέας χρειάζεται αντοχή
        - L2 S2 V2 O2 , S V O ~L
        - L2 S2 V2 O2 , L S O ~V
        - ο συγγραφέας χρειάζεται υπομονή, έτσι όπως ο δρομέας χρειάζεται αντοχή
      not: όπως > πώς / σαν / ως @fixed-pair(όπως,έτσι)
    drawing-a-parallel.2:
      say: L2 όπως=just-as@just-as-with(όπως) | S2 ένα=INDEFINITE τραγούδι=song | V2 μπορεί=can | V2b να=SUBJUNCTIVE ξυπνήσει=wake-up>evoke | O2 αναμνήσεις=memory-recollection , | L@correlative-opens-main(έτσι) έτσι=thus | V [ μπορεί=can ] | S και=and>also μια=INDEFINITE γνώριμη=familiar μυρωδιά=smell-noun .
      also:
        - L2 S2 V2 V2b O2 , L S V / L2 S2 , L S V2 V2b O2
        - L2 V2 S2 V2b O2 , L V S
        - μια γνώριμη μυρωδιά μπορεί να ξυπνήσει αναμνήσεις, όπως και ένα τραγούδι
      notes: repeat-left-out
    drawing-a-parallel.3:
      say: L2 όπως=just-as@just-as-with(όπως) | S2 τα=DEFINITE παράσιτα=parasite | V2 αποδυναμώνουν=weaken | O2 ένα=INDEFINITE δέντρο=tree , | L@correlative-opens-main(έτσι) έτσι=thus | S [ και=and>also ] η=DEFINITE εξαπάτηση=deceit | V αποδυναμώνει=weaken | O μια=INDEFINITE φιλία=friendship .
      also:
        - S V O , L L2 S2 V2 O2
        - η εξαπάτηση αποδυναμώνει μια φιλία, όπως και τα παράσιτα αποδυναμώνουν ένα δέντρο
        - L2 S2 V2 O2 , S V O ~L
        - L2 (S2 V2) O2 , L (S V) O
      not: έτσι > τόσο / τέτοια / όσο @fixed-pair(όπως,έτσι)
    drawing-a-parallel.4:
      say: L2 όπως=just-as@just-as-with(όπως) | S2 [ εγώ=i ] | V2 έμαθα=learn+i+AORIST | M2 από=from την=DEFINITE προκάτοχό=predecessor μου=my , | L@correlative-opens-main(έτσι) έτσι=thus | S κι=and>also εσείς=you+POLITE | V θα=FUTURE μάθετε=learn | M από=from εμένα=i .
      also:
        - L2 (S2 V2) M2 , L (S V) M
        - (S V) M , L2 (S2 V2) M2 ~L
        - L2 (S2 V2) M2 , (S V) M ~L
        - όπως εγώ έμαθα από την προκάτοχό μου, έτσι εσείς θα μάθετε από εμένα
        - όπως εγώ έμαθα από την προκάτοχό μου, έτσι θα μάθετε εσείς από εμένα
        - όπως εγώ έμαθα από την προκάτοχό μου, έτσι θα μάθετε από εμένα
        - εσείς θα μάθετε από εμένα, όπως εγώ έμαθα από την προκάτοχό μου
      not: έτσι > τόσο / τέτοιος / όσο @fixed-pair(όπως,έτσι)
    drawing-a-parallel.5:
      say: S τα=DEFINITE παιδιά=child | V βασίζονται=rely | O στους=at+DEFINITE>on γονείς=parent [ τους=their ] | M για=for σιγουριά=reassurance , | L2 όπως=just-as@just-as-with(όπως) [ ακριβώς=exactly ] | S2 τα=DEFINITE φυτά=plant | V2 [ βασίζονται=rely ] | O2 στο=at+DEFINITE>on φως=light .
      also:
        - L2 S2 V2 O2 , S V O M / S V M O , L2 S2 V2 O2
        - τα παιδιά βασίζονται στους γονείς τους για σιγουριά, ακριβώς όπως τα φυτά βασίζονται στο φως
        - M S V O , L2 S2 V2 O2
        - ακριβώς όπως τα φυτά βασίζονται στο φως, τα παιδιά βασίζονται στους γονείς τους για σιγουριά
    story.1:
      say: S η=DEFINITE καινούρια=new μαθητευόμενη=apprentice του=DEFINITE+GENITIVE Τομ=tom | V κοίταζε=look+IMPERFECT>stare | O την=DEFINITE καμένη=burn+PARTICIPLE σάλτσα=sauce της=her | L2 σαν=as-if | V2 να=SUBJUNCTIVE είχε=PAST_PERFECT έρθει=come>end-verb | S2 το=DEFINITE τέλος=end του=DEFINITE κόσμου=world+GENITIVE .
    story.2:
      say: L2 όπως=just-as | S2 το=DEFINITE παιδί=child | V2 μαθαίνει=learn | V2b να=SUBJUNCTIVE περπατάει=walk | M2 πέφτοντας=fall+CONVERB , | L@correlative-opens-main(έτσι) έτσι=thus | S και=and>also ο=DEFINITE μάγειρας=cook-noun | V μαθαίνει=learn | M μέσα_από=through τα=DEFINITE λάθη=mistake του=his .
    story.3:
      say: V έβγαλε=take-out+he+AORIST | O ένα=INDEFINITE κατάμαυρο=completely+black τηγάνι=frying-pan , | V2 κρατώντας=hold+CONVERB | O2@pronoun-attached-after-verb το=it | L3 σαν=as-if | V3 να=SUBJUNCTIVE ήταν=be | C3 πολύτιμο=precious πετράδι=gem .
      clauses: 3=under-2
    story.4:
      say: O@emphasis-first αυτό=this | V το=it@pronoun-repeats-noun(το) έκαψα=burn+i+AORIST | T την=DEFINITE πρώτη=first μου=my μέρα=day ως=as μάγειρας=cook-noun , | L2 και=and | S2 οι=DEFINITE πυροσβέστες=firefighter | V2 χρειάστηκε=need+AORIST>must | V2b να=SUBJUNCTIVE έρθουν=come | T2 δύο_φορές=twice .
      clauses: 2=main
    story.5:
      say: S εκείνη=that>she | V γέλασε=laugh+AORIST | L2 και=and | V2 άρχισε=begin+AORIST | T2 ξανά=again , | L3 και=and | T3 τώρα=now | P3 πάνω_από=over την=DEFINITE εστία=stove | V3 κρέμονται=hang | S3@new-subject-last δύο=two μαύρα=black τηγάνια=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Γιατί ήταν στενοχωρημένη η μαθητευόμενη; | Είχε κάψει μια σάλτσα. | Είχε σπάσει ένα πιάτο. | Της είχε φωνάξει ο Τομ.
    - Ποιος είχε καταστρέψει το παλιό τηγάνι; | Ο Τομ. | Ο Ομάρ. | Η Νίνα.

degrees:
  title: Διαβαθμίσεις
  patterns:
    even-less-likely:
      name: Αποκλείουμε κάτι ακόμα πιο απίθανο
      shape:
        - S δεν V O , πόσο μάλλον O
        - S δεν μπορεί να V , πόσο μάλλον να V
      notes: let-alone-with(πόσο_μάλλον)
    correcting-an-impression:
      name: Διορθώνουμε μια λανθασμένη εντύπωση
      shape:
        - S όχι μόνο δεν V , αλλά V
        - S κάθε άλλο παρά C είναι
        - S δεν είναι τόσο C όσο C
      notes: far-from-with(όχι_μόνο_δεν) not-so-much-with(δεν_…_τόσο_…_όσο)
  sentences:
    even-less-likely.1:
      say: S ο=DEFINITE Ομάρ=omar | M μετά_βίας=barely | V μπορεί=can | Vb να=SUBJUNCTIVE βράσει=boil | O [ ένα=INDEFINITE ] αυγό=egg , | L2 πόσο=let-alone@let-alone-with(πόσο_μάλλον) μάλλον=let-alone+PART | V2 να=SUBJUNCTIVE ετοιμάσει=prepare | O2 [ ένα=INDEFINITE ] περίτεχνο=elaborate δείπνο=dinner .
      also:
        - (S V M / M V S) Vb O , L2 V2 O2
        - M S V Vb O , L2 V2 O2
      not: πόσο μάλλον > μάλλον πόσο / όσο μάλλον / τόσο μάλλον @fixed-expression(πόσο_μάλλον)
    even-less-likely.2:
      say: X δεν=not | V έχω=have+i | O χρόνο=time | V2 να=SUBJUNCTIVE διαβάσω=read+i | X2@particle-before-focus(ούτε) [ ούτε=neither>even ] | O2 την=DEFINITE περίληψη=synopsis , | O2b πόσο_μάλλον=let-alone@let-alone-with(πόσο_μάλλον) ολόκληρο=whole το=DEFINITE σενάριο=screenplay .
      also:
        - X V O X2 V2 O2 , O2b / X2 O2 X V O V2 , O2b / X V O X2 O2 V2 , O2b
        - δεν έχω χρόνο να διαβάσω ούτε την περίληψη, πόσο μάλλον το σενάριο ολόκληρο
    even-less-likely.3:
      say: X δεν=not | V αντέχουμε_οικονομικά=afford+we | O [ ούτε=neither>even ] διαμέρισμα=apartment στα=in+DEFINITE προάστια=suburb>suburban , | Ob πόσο=let-alone@let-alone-with(πόσο_μάλλον) μάλλον=let-alone+PART σπίτι=house στην=at+DEFINITE παραλία=waterfront .
      also: O X V , Ob
      not: πόσο μάλλον > μάλλον πόσο / πόσο ίσως / όσο μάλλον @fixed-expression(πόσο_μάλλον)
    even-less-likely.4:
      say: S ακόμα_και=even ένας=INDEFINITE επαγγελματίας=professional-noun | X δεν=not | V θα=CONDITIONAL μπορούσε=can | Vb να=SUBJUNCTIVE δουλέψει=work | M με=with τέτοια=such ακρίβεια=precision , | Sb@repeat-left-out πόσο=let-alone@let-alone-with(πόσο_μάλλον) μάλλον=let-alone+PART ένας=INDEFINITE ερασιτέχνης=amateur .
      also:
        - S , Sb , X V Vb M / M S X V Vb , Sb
        - X V Vb M S , Sb
      not: ένας ερασιτέχνης > έναν ερασιτέχνη / ενός ερασιτέχνη / ένας ερασιτέχνη @subject-case(NOMINATIVE)
    even-less-likely.5:
      say: X δεν=not | V έδειξε=show+he+AORIST | T ποτέ=never | O [ καμία=any:κανένας ] μεταμέλεια=remorse , | L2 πόσο_μάλλον=let-alone@let-alone-with(πόσο_μάλλον) | V2 να=SUBJUNCTIVE ζητήσει_συγγνώμη=apologize | M2 για=for την=DEFINITE αδικαιολόγητη=inexcusable συμπεριφορά=behavior του=his .
      also:
        - (T X-V-O) , L2 V2 M2
    correcting-an-impression.1:
      say: S οι=DEFINITE χωρικοί=villager | L όχι=not:όχι>far-from@far-from-with(όχι_μόνο_δεν) μόνο=only>far-from | X δεν=not | V ήταν=be+PAST | C εχθρικοί=hostile , | L2 αλλά=but-rather | O2 μας=we+ACCUSATIVE | V2 κάλεσαν=invite+AORIST | V2b [ και=and>also ] να=SUBJUNCTIVE μοιραστούμε=share | O2b το=DEFINITE γεύμα=meal τους=their .
      clauses: 2=main
      also:
        - L X V (C S) , L2 O2 V2 V2b O2b / S L C X V , L2 O2 V2 V2b O2b
        - L S X V C , L2 O2 V2 V2b O2b
        - οι χωρικοί όχι μόνο δεν ήταν εχθρικοί, αλλά και μας κάλεσαν να μοιραστούμε το γεύμα τους
        - οι χωρικοί όχι μόνο δεν ήταν εχθρικοί, αλλά μας κάλεσαν να μοιραστούμε και το γεύμα τους
      not: όχι μόνο δεν > δεν μόνο όχι / όχι μόνο μην / μόνο όχι δεν @fixed-expression(όχι_μόνο_δεν)
    correcting-an-impression.2:
      say: S η=DEFINITE αξία=value αυτού=this του=DEFINITE δαχτυλιδιού=ring+GENITIVE | X δεν=not | V είναι=be | C τόσο=so-degree@not-so-much-with(δεν_…_τόσο_…_όσο) οικονομική=financial | Cb όσο=as:όσο συναισθηματική=sentimental .
      also:
        - η αξία του δαχτυλιδιού αυτού δεν είναι τόσο οικονομική όσο συναισθηματική
        - X V C S Cb / X V C Cb S
      not: όσο > από / πόσο / σαν @fixed-pair(τόσο,όσο)
    correcting-an-impression.3:
      say: S αυτές=this οι=DEFINITE γραφειοκρατικές=bureaucratic διαδικασίες=procedure | L όχι=not:όχι>far-from@far-from-with(όχι_μόνο_δεν) μόνο=only>far-from | X δεν=not | V εξοικονομούν=save-economize | O χρόνο=time , | L2 αλλά=but-rather | V2 περιπλέκουν=complicate | M2 αφάνταστα=enormously | O2 τη=DEFINITE δουλειά=work-noun μας=our .
      clauses: 2=main
      also:
        - (S L-X-V-O) , L2 V2 (M2 O2)
        - οι γραφειοκρατικές αυτές διαδικασίες όχι μόνο δεν εξοικονομούν χρόνο, αλλά περιπλέκουν αφάνταστα τη δουλειά μας
        - οι γραφειοκρατικές διαδικασίες αυτές όχι μόνο δεν εξοικονομούν χρόνο, αλλά περιπλέκουν αφάνταστα τη δουλειά μας
    correcting-an-impression.4:
      say: S η=DEFINITE επιτυχία=success της=her | X δεν=not | V οφείλεται=owing-to:οφείλεται>come | M τόσο=so-degree@not-so-much-with(δεν_…_τόσο_…_όσο) στην=to+DEFINITE τύχη=luck | Mb όσο=as:όσο στην=to+DEFINITE ευσυνείδητη=conscientious δουλειά=work-noun .
      also:
        - X V M S Mb
        - X V S M Mb
      not: όσο > από / πόσο / σαν @fixed-pair(τόσο,όσο)
    correcting-an-impression.5:
      say: S το=DEFINITE βιβλίο=book σας=your | C κάθε_άλλο_παρά=far-from@far-from-with(κάθε_άλλο_παρά) επιφανειακό=superficial | V είναι=be , | L2 [ αφού=because:αφού ] | V2 θέτει=raise-question | O2 βαθιά=profound ερωτήματα=question:το_ερώτημα για=about την=DEFINITE αδικία=injustice .
      also: (S V C / C V S) , L2 V2 O2
    story.1:
      say: T πριν=before από=before+PART την=DEFINITE πρώτη=first της=her δημόσια=public διάλεξη=lecture , | S η=DEFINITE Νίνα=nina | X δεν=not | V μπορούσε=can+IMPERFECT | Vb να=SUBJUNCTIVE χαλαρώσει=relax , | L2 πόσο_μάλλον=let-alone | V2 να=SUBJUNCTIVE κοιμηθεί=sleep .
    story.2:
      say: X δεν=not | V φοβάμαι=fear-verb+i>afraid+i | O τόσο=so-degree την=DEFINITE ομιλία=speech:η_ομιλία>speak | Ob όσο=as:όσο τις=DEFINITE ερωτήσεις=question εκείνου=that του=DEFINITE εκκεντρικού=eccentric καθηγητή=professor+GENITIVE .
    story.3:
      say: X@comment-first προς=toward>to απογοήτευσή=dismay της=her , | S ο=DEFINITE καθηγητής=professor | V ήταν=be+PAST>frown | C συνοφρυωμένος=frown+PARTICIPLE | T σε=in όλη=all>throughout τη=DEFINITE διάλεξη=lecture | L2 και=and | T2 μετά=then:μετά | V2 σήκωσε=raise+AORIST | O2 το=DEFINITE χέρι=hand του=his .
      clauses: 2=main
    story.4:
      say: L@linker-first όχι=not:όχι>far-from μόνο=only>far-from | X δεν=not | V επέκρινε=criticize+he+AORIST | O την=DEFINITE έρευνά=research της=her , | L2 αλλά=but-rather | O2 τη=it+FEMININE | V2 χαρακτήρισε=call-name:χαρακτηρίζω+AORIST | C2 διεισδυτική=insightful | L3 και=and | V3 πρότεινε=suggest+AORIST>offer | V3b να=SUBJUNCTIVE συνεργαστούν=collaborate+they .
      clauses: 2=main 3=main
    story.5:
      say: V συνοφρυωνόταν=frown+he+IMPERFECT | L2 μόνο=only επειδή=because | V2 είχε=PAST_PERFECT+he αφήσει=leave-behind | O2 τα=DEFINITE γυαλιά=glasses του=his | P2 στο=in+DEFINITE τρένο=train .
  questions:
    - Τι πρότεινε ο καθηγητής; | Να συνεργαστεί με τη Νίνα. | Να δημοσιεύσει τη διάλεξή της. | Να διορθώσει τα λάθη της.
    - Γιατί ήταν συνοφρυωμένος ο καθηγητής; | Δεν είχε τα γυαλιά του. | Δεν άκουγε καλά. | Είχε πονοκέφαλο.
