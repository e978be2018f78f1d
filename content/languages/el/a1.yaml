first-sentences:
  title: Οι πρώτες προτάσεις
  patterns:
    who-does-what:
      name: Ποιος κάνει τι
      shape:
        - S V O
        - V O
      notes: verb-agrees subject-in-verb article-agrees
      forms:
        - πίνω, πίνεις, πίνει
        - πίνουμε, πίνετε, πίνουν
        - ο Τομ, η Μία, το παιδί
    who-someone-is:
      name: Ποιος είναι ποιος
      shape:
        - S είναι C
        - είμαι C
      notes: be-for-identity(είμαι) no-article
      forms:
        - είμαι, είσαι, είναι
        - είμαστε, είστε, είναι
  sentences:
    who-does-what.1:
      say: S η=DEFINITE@word-needed(η) Μία=mia | V πίνει=drink@verb-agrees | O τσάι=tea .
      also: V (S O) / O V S
      not: πίνει > πίνω / πίνεις / πίνουν @verb-agrees
    who-does-what.2:
      say: S [ εγώ=i@subject-in-verb ] | V μιλάω=speak+i@verb-agrees | O αγγλικά=english .
      also: V (S O) / O V S
      not: μιλάω > μιλάει / μιλάς / μιλάνε @verb-agrees
    who-does-what.3:
      say: S [ εμείς=we@subject-in-verb ] | V χρειαζόμαστε=need+we@verb-agrees | O [ ένα=INDEFINITE ] ταξί=taxi .
      also:
        - V O S / O V S
        - V S O
    who-does-what.4:
      say: S ο=DEFINITE@word-needed(ο) Ομάρ=omar | V αγοράζει=buy@verb-agrees | O ψωμί=bread .
      also: V (S O) / O V S
      not: ο Ομάρ > Ομάρ @word-needed(ο) / η Ομάρ @article-agrees / τον Ομάρ @subject-case(NOMINATIVE)
    who-does-what.5:
      say: S τα=DEFINITE παιδιά=child+PLURAL | V τρώνε=eat@verb-agrees | O μήλα=apple+PLURAL .
      also: V (S O) / O V S
      not: τρώνε > τρώει / τρώω / τρως @verb-agrees
    who-someone-is.1:
      say: S η=DEFINITE Σάρα=sara | V είναι=be@be-for-identity(είμαι) | C γιατρός=doctor@no-article .
      also:
        - (V C) S
        - S C V
      not: είναι > είμαι / είσαι / είμαστε @verb-agrees
    who-someone-is.2:
      say: S [ εγώ=i@subject-in-verb ] | V είμαι=be+i | C φοιτήτρια=student:η_φοιτήτρια@form-matches-speaker .
      also:
        - (V C) S
        - S C V
      not: είμαι φοιτήτρια > είμαι φοιτητής @form-matches-speaker / είναι φοιτήτρια / είσαι φοιτήτρια @verb-agrees
    who-someone-is.3:
      say: S [ αυτός=he@subject-in-verb ] | V είναι=be | C δάσκαλος=teacher@no-article .
      also:
        - (V C) S
        - S C V
      not: δάσκαλος > δάσκαλο / δασκάλου / δάσκαλε @complement-case(NOMINATIVE)
    who-someone-is.4:
      say: S [ εμείς=we@subject-in-verb ] | V είμαστε=be+we | C γείτονες=neighbor+PLURAL@plural-form .
      also:
        - (V C) S
        - S C V
      not: είμαστε > είστε / είναι / είμαι @verb-agrees
    who-someone-is.5:
      say: S [ εσύ=you@subject-in-verb ] | V είσαι=be+you | C καλλιτέχνιδα=artist:η_καλλιτέχνιδα@no-article !
      also:
        - (V C) S
        - S C V
    story.1:
      say: S ο=DEFINITE Τομ=tom και=and η=DEFINITE Μία=mia | V είναι=be | C γείτονες=neighbor+PLURAL .
    story.2:
      say: S ο=DEFINITE Τομ=tom | V μαγειρεύει=cook | O ένα=INDEFINITE ψάρι=fish .
    story.3:
      say: S η=DEFINITE Μία=mia | V ανοίγει=open | O το=DEFINITE παράθυρο=window .
    story.4:
      say: S μια=INDEFINITE@indefinite-new(μια) γάτα=cat | V κλέβει=steal | O το=DEFINITE@definite-known(το) ψάρι=fish !
    story.5:
      say: S ο=DEFINITE Τομ=tom και=and η=DEFINITE Μία=mia | V γελάνε=laugh .
    story.6:
      say: V τρώνε=eat+they@subject-in-verb | O ψωμί=bread .
    story.7:
      say: T τώρα=now | V είναι=be+they | C φίλοι=friend+PLURAL .
  questions:
    - Ποιος ανοίγει το παράθυρο; | Η Μία. | Ο Τομ. | Η γάτα.
    - Τι τρώνε ο Τομ και η Μία; | Ψωμί. | Ψάρι. | Μήλα.

daily-life:
  title: Καθημερινή ζωή
  patterns:
    saying-when:
      name: Λέμε πότε
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-case(ACCUSATIVE)
      forms:
        - η νύχτα → τη νύχτα
        - οι Κυριακές → τις Κυριακές
        - εννιά → στις εννιά
    saying-where:
      name: Λέμε πού
      shape: S V σε P
      notes: place-marker(σε) contraction(σε,το) preposition-takes-case(σε,ACCUSATIVE)
      forms:
        - σε + τον → στον
        - σε + την → στην
        - σε + το → στο
  sentences:
    saying-when.1:
      say: S η=DEFINITE Νίνα=nina | V τρέχει=run | T το=DEFINITE@time-case(ACCUSATIVE) πρωί=morning .
      also: (S V T)
      not: το πρωί > στο πρωί / σε πρωί @word-not-needed(σε) / την πρωί @noun-gender(πρωί,NEUTER)
    saying-when.2:
      say: S [ εγώ=i@subject-in-verb ] | V δουλεύω=work+i | T σήμερα=today .
      also: (S V T)
      not: σήμερα > στο σήμερα / σε σήμερα @word-not-needed(σε) / τη σήμερα @word-not-needed(τη)
    saying-when.3:
      say: S η=DEFINITE τράπεζα=bank | V ανοίγει=open | T στις=at+DEFINITE@time-marker(στις) εννιά=nine .
      also: (S V T)
      not: στις > σε / στο / τις @time-marker(στις)
    saying-when.4:
      say: V παίζουμε=play+we | O ποδόσφαιρο=soccer | T τις=DEFINITE@time-case(ACCUSATIVE) Κυριακές=sunday+PLURAL .
      also:
        - (T V-O) / V T O / O V T
        - T O V
      not: τις > οι @time-case(ACCUSATIVE) / στις @word-not-needed(σε) / τα @article-agrees
      notes: subject-in-verb
    saying-when.5:
      say: V γράφει=write+he | T τη=DEFINITE@time-case(ACCUSATIVE) νύχτα=night .
      also: T V
      notes: subject-in-verb
    saying-where.1:
      say: S η=DEFINITE Σάρα=sara | V δουλεύει=work | P σε=at@place-marker(σε) [ ένα=INDEFINITE ] νοσοκομείο=hospital .
      also:
        - V (S P) / P V S
        - S P V
    saying-where.2:
      say: V μένω=live+i | P κοντά=near στο=to+DEFINITE@contraction(σε,το) ποτάμι=river .
      also:
        - P V
        - μένω στο ποτάμι κοντά
      not: στο > σε το @contraction(σε,το) / το @fixed-pair(κοντά,σε) / στην @noun-gender(ποτάμι,NEUTER)
    saying-where.3:
      say: S τα=DEFINITE κλειδιά=key+PLURAL | V είναι=be | P [ πάνω=on ] στο=at+DEFINITE@contraction(σε,το) τραπέζι=table .
      also:
        - (V P) S
        - S P V / V S P
        - τα κλειδιά είναι στο τραπέζι πάνω
      not: στο > σε το @contraction(σε,το) / στην / στον @noun-gender(τραπέζι,NEUTER)
    saying-where.4:
      say: S η=DEFINITE γάτα=cat | V κοιμάται=sleep | P κάτω=under από=under+PART@fixed-pair(κάτω,από) το=DEFINITE κρεβάτι=bed .
      also:
        - V (S P) / P V S
        - S P V
      not: κάτω από το > κάτω το @fixed-pair(κάτω,από) / από κάτω το @word-before-word(κάτω,από) / κάτω από την @noun-gender(κρεβάτι,NEUTER)
    saying-where.5:
      say: S [ εμείς=we@subject-in-verb ] | V είμαστε=be+we | P [ στο=at+DEFINITE@contraction(σε,το) ] σπίτι=home .
      also:
        - (V P) S
        - S P V
    story.1:
      say: S ο=DEFINITE Ομάρ=omar | V δουλεύει=work | P σε=at ένα=INDEFINITE σχολείο=school .
    story.2:
      say: T σήμερα=today | V ξυπνάει=wake-up+he | Tb αργά=late-adv .
    story.3:
      say: V τρώει=eat+he | O πρωινό=breakfast | P στο=in+DEFINITE λεωφορείο=bus .
    story.4:
      say: T στις=at+DEFINITE οκτώ=eight | V είναι=be+he | P στην=in+DEFINITE τάξη=classroom .
    story.5:
      say: L αλλά=but | S τα=DEFINITE παιδιά=child+PLURAL | X δεν=not | V είναι=be | P εκεί=there .
    story.6:
      say: S η=DEFINITE Σάρα=sara | V τηλεφωνεί=call | T στις=at+DEFINITE εννιά=nine .
    story.7:
      say: X Ομάρ=omar , | T σήμερα=today | V είναι=be | C αργία=holiday !
  questions:
    - Πού τρώει πρωινό ο Ομάρ; | Στο λεωφορείο. | Στο σπίτι. | Στο σχολείο.
    - Πότε τηλεφωνεί η Σάρα; | Στις εννιά. | Στις οκτώ. | Τη νύχτα.

yes-and-no:
  title: Ναι και όχι
  patterns:
    saying-no:
      name: Λέμε όχι
      shape: S δεν V O
      notes: negation-with(δεν) negation-before-verb
    yes-no-questions:
      name: Ερωτήσεις για ναι ή όχι
      shape:
        - V O ;
        - V S … ;
      notes: question-by-intonation
      forms: Μιλάτε αγγλικά. → Μιλάτε αγγλικά;
  sentences:
    saying-no.1:
      say: X δεν=not@negation-with(δεν) | V τρώω=eat+i | O κρέας=meat .
      also: O X V
      not: δεν τρώω > τρώω δεν @negation-before-verb / όχι τρώω / μην τρώω @negation-with(δεν)
    saying-no.2:
      say: S η=DEFINITE Μία=mia | X δεν=not@negation-with(δεν) | V πίνει=drink | O καφέ=coffee+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S X-V O)
      not: δεν πίνει καφέ > όχι πίνει καφέ @negation-with(δεν) / πίνει δεν καφέ @negation-before-verb / δεν πίνει καφές @object-case(ACCUSATIVE)
    saying-no.3:
      say: X συγγνώμη=sorry , | Xb δεν=not@negation-with(δεν) | V καταλαβαίνω=understand+i .
      also: Xb V , X
    saying-no.4:
      say: X δεν=not@negation-with(δεν) | V είμαστε=be+we | C τουρίστες=tourist+PLURAL .
      also: C X V
      not: δεν είμαστε > είμαστε δεν @negation-before-verb / είμαστε όχι / μην είμαστε @negation-with(δεν)
    saying-no.5:
      say: S το=DEFINITE τηλέφωνο=phone | X δεν=not@negation-with(δεν) | V είναι=be | P στην=in+DEFINITE τσάντα=bag .
      also:
        - X V (S P) / P X V S
        - S P X V
    yes-no-questions.1:
      say: V μιλάτε=speak+you+POLITE@polite-you(μιλάτε) | O αγγλικά=english ;
      also: O V
      not: μιλάτε > μιλάς @form-matches-listener / κάνετε μιλάτε @word-not-needed(κάνετε) / είστε μιλάτε @word-not-needed(είστε)
      notes: question-by-intonation
    yes-no-questions.2:
      say: V χρειάζεσαι=need+you@question-by-intonation | O βοήθεια=help-noun ;
      also: O V
      not: χρειάζεσαι > χρειάζεστε @form-matches-listener / κάνεις χρειάζεσαι @word-not-needed(κάνεις) / είσαι χρειάζεσαι @word-not-needed(είσαι)
    yes-no-questions.3:
      say: S το=DEFINITE τρένο=train | V σταματάει=stop@question-by-intonation | P εδώ=here ;
      also: (S V P)
    yes-no-questions.4:
      say: S ο=DEFINITE Λέο=leo | V είναι=be@question-by-intonation | P στο=at+DEFINITE ξενοδοχείο=hotel ;
      also: V (S P) / (S P-V)
    yes-no-questions.5:
      say: V ξέρουν=know+they@question-by-intonation | O τη=DEFINITE+ACCUSATIVE@object-case(ACCUSATIVE) διεύθυνση=address ;
      also: O V
      not: τη > η / της @object-case(ACCUSATIVE) / το @noun-gender(διεύθυνση,FEMININE)
    story.1:
      say: S η=DEFINITE γάτα=cat | X δεν=not | V τρώει=eat | L2 και=and | S2 ο=DEFINITE κύριος_Σίλβα=mr-silva | V2 τηλεφωνεί=call | R2 στη=to+DEFINITE Σάρα=sara .
      clauses: 2=main
    story.2:
      say: V χρειάζεται=need | O φάρμακο=medicine | S η=DEFINITE γάτα=cat ;
    story.3:
      say: X συγγνώμη=sorry , | Xb δεν=not | V ξέρω=know+i .
    story.4:
      say: T το=DEFINITE βράδυ=evening | S η=DEFINITE Σάρα=sara | V βλέπει=see | O τον=DEFINITE+ACCUSATIVE Τομ=tom και=and τη=DEFINITE+ACCUSATIVE γάτα=cat | P στον=in+DEFINITE κήπο=garden .
    story.5:
      say: X Τομ=tom , | V ταΐζεις=feed+you | O τη=DEFINITE γάτα=cat ;
    story.6:
      say: X ναι=yes , | O την=she+ACCUSATIVE>cat+she | V ταΐζει=feed | S@new-subject-last και=and>also η=DEFINITE Μία=mia .
    story.7:
      say: X κύριε_Σίλβα=mr-silva+VOCATIVE@address-form , | S η=DEFINITE γάτα=cat | Xb δεν=not | V χρειάζεται=need | O γιατρό=doctor !
  questions:
    - Πού βλέπει η Σάρα τη γάτα; | Στον κήπο. | Κάτω από το κρεβάτι. | Κοντά στο ποτάμι.
    - Ποιος ταΐζει τη γάτα; | Ο Τομ και η Μία. | Η Σάρα και ο Ομάρ. | Ο Λέο και η Νίνα.

family:
  title: Οικογένεια
  patterns:
    having-something:
      name: Λέμε τι έχουμε
      shape: S έχει O
      notes: have-with(έχω) object-case(ACCUSATIVE)
      forms:
        - έχω, έχεις, έχει
        - έχουμε, έχετε, έχουν
        - ένας σκύλος → έναν σκύλο
    whose-it-is:
      name: Λέμε σε ποιον ανήκει κάτι
      shape:
        - η … μου
        - ο … της Σάρας
      notes: owner-after-thing owner-case(GENITIVE)
      forms:
        - μου, σου, του, της
        - μας, σας, τους
        - η Σάρα → της Σάρας
  sentences:
    having-something.1:
      say: S ο=DEFINITE Τομ=tom | V έχει=have@have-with(έχω) | O [ έναν=INDEFINITE ] σκύλο=dog+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: V (S O) / O V S
      not: έναν σκύλο > ένας σκύλος / έναν σκύλος @object-case(ACCUSATIVE) / μια σκύλο @article-agrees
    having-something.2:
      say: V έχω=have+i@have-with(έχω) | O [ έναν=INDEFINITE ] μεγαλύτερο=big+COMPARATIVE>older-brother αδερφό=older-brother+ACCUSATIVE .
      also:
        - O V
        - έχω έναν αδερφό μεγαλύτερο
      not: αδερφό > αδερφός / αδερφού / αδερφέ @object-case(ACCUSATIVE)
    having-something.3:
      say: V έχετε=have+you+POLITE@polite-you(έχετε) | O παιδιά=child+PLURAL ;
      also: O V
      not: έχετε παιδιά > έχεις παιδιά @form-matches-listener / έχετε παιδιών @object-case(ACCUSATIVE) / έχετε ένα παιδιά @word-not-needed(ένα)
    having-something.4:
      say: V έχουν=have+they@have-with(έχω) | O [ μια=INDEFINITE ] κόρη=daughter .
      also: O V
      not: μια > ένα / έναν / ένας @noun-gender(κόρη,FEMININE)
    having-something.5:
      say: X δεν=not | V έχουμε=have+we@have-with(έχω) | O αυτοκίνητο=car@no-article .
      also: O X V
    whose-it-is.1:
      say: S αυτή=this | V είναι=be | C η=DEFINITE οικογένειά=family μου=my@word-after-noun(μου) .
      also:
        - C V S
        - C S V
      not: η οικογένειά μου > η μου οικογένειά / μου οικογένειά @word-after-noun(μου) / η οικογένειά εγώ @owner-case(GENITIVE)
    whose-it-is.2:
      say: S ο=DEFINITE Ομάρ=omar | V είναι=be | C [ ο=DEFINITE ] άντρας=man>husband της=DEFINITE+GENITIVE Σάρας=sara+GENITIVE@owner-case(GENITIVE) .
      also:
        - (V C) S
        - S C V
      not: της Σάρας > η Σάρα / της Σάρα / τη Σάρα @owner-case(GENITIVE)
    whose-it-is.3:
      say: S αυτή=this | V είναι=be | C η=DEFINITE ομπρέλα=umbrella σου=your@word-after-noun(σου) ;
      also:
        - V (S C) / C V S
        - V C / C V ~S
        - C S V
      not: η ομπρέλα σου > η σου ομπρέλα @word-after-noun(σου) / η ομπρέλα εσύ / η ομπρέλα σε @owner-case(GENITIVE)
    whose-it-is.4:
      say: S η=DEFINITE μητέρα=mother της=her@word-after-noun(της) | V είναι=be | C νοσοκόμα=nurse .
      also: (V C) S
      not: η μητέρα της > της μητέρα / η της μητέρα @word-after-noun(της) / ο μητέρα της @article-agrees
    whose-it-is.5:
      say: S οι=DEFINITE γονείς=parent+PLURAL μας=our@word-after-noun(μας) | V έχουν=have | O [ ένα=INDEFINITE ] αγρόκτημα=farm .
      also: V (S O) / O V S
    story.1:
      say: S η=DEFINITE Μία=mia | V βρίσκει=find | O μια=INDEFINITE φωτογραφία=photo | P στο=in+DEFINITE βιβλίο=book του=DEFINITE+GENITIVE κυρίου_Σίλβα=mr-silva+GENITIVE .
    story.2:
      say: P στη=in+DEFINITE φωτογραφία=photo | S ένας=INDEFINITE νέος=young άντρας=man | V είναι=be | Pb πάνω=on σε=on+PART μια=INDEFINITE μοτοσικλέτα=motorcycle .
    story.3:
      say: S αυτός=this | V είναι=be | C ο=DEFINITE γιος=son σας=your+POLITE ;
    story.4:
      say: X όχι=no , | C αυτός=this>that | V είμαι=be | S@focus-last εγώ=i !
    story.5:
      say: S η=DEFINITE μοτοσικλέτα=motorcycle | V είναι=be | P στο=in+DEFINITE γκαράζ=garage μου=my | L2 και=and | V2 έχω=have+i | O2 το=DEFINITE κλειδί=key .
      clauses: 2=main
    story.6:
      say: V έχετε=have+you+POLITE | O χρόνο=time | T σήμερα=today ;
    story.7:
      say: T το=DEFINITE απόγευμα=afternoon | S οι=DEFINITE γείτονες=neighbor+PLURAL | V βλέπουν=see | O τη=DEFINITE Μία=mia και=and τον=DEFINITE κύριο_Σίλβα=mr-silva | P πάνω=on στη=at+DEFINITE μοτοσικλέτα=motorcycle !
  questions:
    - Πού βρίσκει η Μία τη φωτογραφία; | Σε ένα βιβλίο. | Σε μια τσάντα. | Στο γκαράζ.
    - Ποιος είναι ο άντρας στη φωτογραφία; | Ο κύριος Σίλβα. | Ο γιος του κυρίου Σίλβα. | Ο άντρας της Σάρας.

at-home:
  title: Στο σπίτι
  patterns:
    describing-things:
      name: Πώς είναι κάτι
      shape: S είναι C
      notes: adjective-agrees
      forms:
        - μικρός, μικρή, μικρό
        - μικροί, μικρές, μικρά
    what-is-there:
      name: Λέμε τι υπάρχει κάπου
      shape:
        - υπάρχει S P
        - P υπάρχουν S
      notes: existence-with(υπάρχει) verb-agrees
      forms: υπάρχει ένα δέντρο → υπάρχουν δέντρα
  sentences:
    describing-things.1:
      say: S η=DEFINITE κουζίνα=kitchen | V είναι=be | C μικρή=small+FEMININE@adjective-agrees .
      also:
        - (V C) S
        - S C V
      not: μικρή > μικρός / μικρό / μικρές @adjective-agrees
    describing-things.2:
      say: S το=DEFINITE νερό=water | V είναι=be | C κρύο=cold+NEUTER@adjective-agrees .
      also:
        - (V C) S
        - S C V
      not: κρύο > κρύος / κρύα / κρύοι @adjective-agrees
    describing-things.3:
      say: S το=DEFINITE σπίτι=house σας=your+POLITE | V είναι=be | C όμορφο=beautiful+NEUTER@adjective-agrees !
      also: (V C) S
    describing-things.4:
      say: V είναι=be | C καθαρές=clean+PLURAL@adjective-agrees | S οι=DEFINITE πετσέτες=towel+PLURAL ;
      also: (S V) C / (S C-V)
      not: καθαρές > καθαροί / καθαρή / καθαρά @adjective-agrees
    describing-things.5:
      say: V είμαι=be+i | C πολύ=very κουρασμένη=tired+FEMININE@form-matches-speaker .
      also:
        - C V
        - είμαι κουρασμένη πολύ
      not: κουρασμένη > κουρασμένος @form-matches-speaker / κουρασμένο / κουρασμένες @adjective-agrees
    what-is-there.1:
      say: V υπάρχει=exist@existence-with(υπάρχει) | S@existing-thing-after-verb [ ένα=INDEFINITE ] δέντρο=tree | P στον=in+DEFINITE κήπο=garden .
      also: (P V) S / S V P
      not: υπάρχει > υπάρχουν / υπάρχω / υπάρχεις @verb-agrees
    what-is-there.2:
      say: V υπάρχουν=exist+PLURAL@verb-agrees | S@existing-thing-after-verb φλιτζάνια=cup+PLURAL | P στο=at+DEFINITE>on ράφι=shelf .
      also: (P V) S / S V P
      not: υπάρχουν > υπάρχει / υπάρχουμε / υπάρχεις @verb-agrees
    what-is-there.3:
      say: V υπάρχει=exist@existence-with(υπάρχει) | S@existing-thing-after-verb ντους=shower | P στο=in+DEFINITE μπάνιο=bathroom ;
      also: (V S P)
    what-is-there.4:
      say: X δεν=not | V υπάρχει=exist@absence-with(δεν_υπάρχει) | S γάλα=milk | P στο=in+DEFINITE ψυγείο=fridge .
      also: (X-V S P)
      not: δεν υπάρχει > υπάρχει όχι @negation-with(δεν) / υπάρχει δεν @negation-before-verb / δεν υπάρχουν @verb-agrees
    what-is-there.5:
      say: V υπάρχει=exist@existence-with(υπάρχει) | S@existing-thing-after-verb [ ένα=INDEFINITE ] ποντίκι=mouse | P στο=in+DEFINITE δωμάτιό=room μου=my !
      also: (P V) S / S V P
    story.1:
      say: S το=DEFINITE διαμέρισμα=apartment της=DEFINITE+GENITIVE Μίας=mia | V είναι=be | C ωραίο=nice , | L2 αλλά=but | X2 δεν=not | V2 υπάρχουν=exist | S2 καρέκλες=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T σήμερα=today | V έχει=have+she | O γενέθλια=birthday | L2 και=and | V2 είναι=be+she | C2 μόνη=alone .
      clauses: 2=main
    story.3:
      say: T το=DEFINITE βράδυ=evening | V ακούει=hear+she | O έναν=INDEFINITE θόρυβο=noise .
    story.4:
      say: V υπάρχει=exist | S@existing-thing-after-verb κόσμος=people:ο_κόσμος | P στην=at+DEFINITE πόρτα=door !
    story.5:
      say: V είναι=be+they | C οι=DEFINITE γείτονές=neighbor+PLURAL της=her .
    story.6:
      say: S ο=DEFINITE Τομ=tom | V φέρνει=bring | O μια=INDEFINITE τούρτα=cake | L2 και=and | S2 ο_καθένας=everyone:ο_καθένας | V2 φέρνει=bring | O2 μια=INDEFINITE καρέκλα=chair .
      clauses: 2=main
    story.7:
      say: T τώρα=now | S το=DEFINITE διαμέρισμα=apartment | V είναι=be | C γεμάτο=full | L2 και=and | S2 η=DEFINITE Μία=mia | V2 είναι=be | C2 χαρούμενη=happy .
      clauses: 2=main
  questions:
    - Ποιος είναι στην πόρτα; | Οι γείτονες της Μίας. | Οι γονείς της Μίας. | Ο μεγάλος αδερφός της Μίας.
    - Τι φέρνει ο καθένας; | Μια καρέκλα. | Ένα φλιτζάνι. | Ένα βιβλίο.

food:
  title: Φαγητό
  patterns:
    liking-things:
      name: Λέμε τι μας αρέσει
      shape:
        - E αρέσει S
        - E αρέσουν S
      notes: liked-thing-is-subject(αρέσει) experiencer-case(GENITIVE) definite-for-general
      forms:
        - μου, σου, του, της αρέσει
        - μας, σας, τους αρέσει
    wanting-and-ordering:
      name: Ζητάμε και παραγγέλνουμε
      shape:
        - θέλω O
        - θα ήθελα O , παρακαλώ
      notes: want-with(θέλω) request-with(θα_ήθελα)
      forms:
        - θέλω → θα ήθελα
        - θέλουμε → θα θέλαμε
  sentences:
    liking-things.1:
      say: E μου=i+GENITIVE | V αρέσει=like@liked-thing-is-subject(αρέσει) | S η=DEFINITE@definite-for-general σοκολάτα=chocolate .
      also: S E V
      not: μου αρέσει > εγώ αρέσω / μου αρέσω @liked-thing-is-subject(αρέσει) / μου αρέσουν @verb-agrees
    liking-things.2:
      say: E σου=you+GENITIVE | V αρέσει=like@liked-thing-is-subject(αρέσει) | S το=DEFINITE@definite-for-general τυρί=cheese ;
      also: S E V
      not: σου αρέσει > εσύ αρέσεις / σου αρέσεις @liked-thing-is-subject(αρέσει) / αρέσει σου @pronoun-before-verb
    liking-things.3:
      say: E στην=to+DEFINITE κόρη=daughter μου=my | X δεν=not | V αρέσουν=like+PLURAL@liked-thing-is-subject(αρέσει) | S τα=DEFINITE λαχανικά=vegetable+PLURAL .
      also: (E X-V S)
      not: αρέσουν > αρέσει / αρέσω / αρέσεις @liked-thing-is-subject(αρέσει)
    liking-things.4:
      say: E μας=we+GENITIVE | V αρέσει=like@liked-thing-is-subject(αρέσει) | S αυτό=this το=DEFINITE@fixed-pair(αυτό,το) εστιατόριο=restaurant .
      also:
        - S E V
        - μας αρέσει το εστιατόριο αυτό
        - το εστιατόριο αυτό μας αρέσει
    liking-things.5:
      say: S τα=DEFINITE παιδιά=child+PLURAL | V λατρεύουν=adore>love@like-with(λατρεύω) | O το=DEFINITE@definite-for-general παγωτό=ice-cream .
      also: V (S O) / O V S
    wanting-and-ordering.1:
      say: V θέλω=want+i@want-with(θέλω) | O [ ένα=INDEFINITE ] σάντουιτς=sandwich .
      also: O V
      not: ένα > μια / έναν / ένας @noun-gender(σάντουιτς,NEUTER)
    wanting-and-ordering.2:
      say: V θέλετε=want+you+POLITE@want-with(θέλω) | O ζάχαρη=sugar@no-article ;
      also: O V
      not: θέλετε ζάχαρη > θέλεις ζάχαρη @form-matches-listener / θέλετε ζάχαρης @object-case(ACCUSATIVE) / θέλετε να ζάχαρη @word-not-needed(να)
    wanting-and-ordering.3:
      say: X δεν=not | V θέλει=want+she@want-with(θέλω) | O ρύζι=rice .
      also: O X V
    wanting-and-ordering.4:
      say: V θα=CONDITIONAL ήθελα=want+i@request-with(θα_ήθελα) | O [ μια=INDEFINITE ] σαλάτα=salad , | X [ παρακαλώ=please ] .
      also:
        - X , V O / O V , X / V , X , O
        - ήθελα μια σαλάτα, παρακαλώ
      not: θα ήθελα > ήθελα θα @word-before-word(θα,ήθελα) / να ήθελα / θα να ήθελα @request-with(θα_ήθελα)
    wanting-and-ordering.5:
      say: V θα=CONDITIONAL θέλαμε=want+we@request-with(θα_θέλαμε) | O χυμό=juice+ACCUSATIVE , | X [ παρακαλώ=please ] .
      also:
        - X , V O / O V , X / V , X , O
        - θέλαμε χυμό, παρακαλώ
      not: χυμό > χυμός / χυμού / χυμοί @object-case(ACCUSATIVE)
    story.1:
      say: S η=DEFINITE Σάρα=sara | V πεινάει=hungry:πεινάω | L2 και=and | V2 θέλει=want | O2 σούπα=soup .
      clauses: 2=main
    story.2:
      say: S ο=DEFINITE Ομάρ=omar | V μαγειρεύει=cook , | L2 αλλά=but | S2 η=DEFINITE σούπα=soup του=his | V2 είναι=be | C2 πολύ=very αλμυρή=salty .
      clauses: 2=main
    story.3:
      say: E σου=you+GENITIVE | V αρέσει=like | S η=DEFINITE σούπα=soup μου=my ;
    story.4:
      say: E μου=i+GENITIVE | V αρέσει=like | S το=DEFINITE μπολ=bowl .
    story.5:
      say: S ο=DEFINITE Ομάρ=omar | V δοκιμάζει=taste-verb | O τη=DEFINITE σούπα=soup | L2 και=and | V2 τηλεφωνεί=call | R2 σε=to ένα=INDEFINITE εστιατόριο=restaurant .
      clauses: 2=main
    story.6:
      say: V θα=CONDITIONAL θέλαμε=want+we | O μια=INDEFINITE πίτσα=pizza , | X παρακαλώ=please .
    story.7:
      say: S ο=DEFINITE σερβιτόρος=waiter | V ξέρει=know | T ήδη=already | O τη=DEFINITE διεύθυνσή=address τους=their .
  questions:
    - Τι αρέσει στη Σάρα; | Το μπολ. | Η σούπα. | Το ψωμί.
    - Τι παραγγέλνει ο Ομάρ; | Μια πίτσα. | Μια σαλάτα. | Ρύζι.

shopping:
  title: Ψώνια
  patterns:
    what-kind:
      name: Λέμε τι είδους
      shape:
        - V ένα άσπρο O
        - V μια άσπρη O
      notes: adjective-before-noun adjective-agrees
      forms: ένας καλός φίλος, μια καλή τιμή, ένα καλό βιβλίο
    counting-and-amounts:
      name: Αριθμοί και ποσότητες
      shape:
        - V δύο O
        - V πολλά O
      notes: plural-form word-before-noun(δύο)
      forms:
        - η ντομάτα → τρεις ντομάτες
        - το αυγό → τρία αυγά
        - πολλοί, πολλές, πολλά
  sentences:
    what-kind.1:
      say: V θέλω=want+i | O [ ένα=INDEFINITE ] άσπρο=white@adjective-before-noun πουκάμισο=shirt .
      also:
        - O V
        - θέλω ένα πουκάμισο άσπρο
        - ένα πουκάμισο άσπρο θέλω
      not: άσπρο > άσπρη / άσπρος / άσπρα @adjective-agrees
    what-kind.2:
      say: S η=DEFINITE Νίνα=nina | V χρειάζεται=need | O καινούρια=new@adjective-agrees παπούτσια=shoe+PLURAL .
      also:
        - V (S O) / O V S
        - η Νίνα χρειάζεται παπούτσια καινούρια
      not: καινούρια > καινούριο / καινούριες / καινούριους @adjective-agrees
    what-kind.3:
      say: V έχετε=have+you+POLITE | O [ ένα=INDEFINITE ] μεγάλο=big@adjective-before-noun κουτί=box ;
      also:
        - O V
        - έχετε ένα κουτί μεγάλο
    what-kind.4:
      say: E της=she+GENITIVE | V αρέσει=like | S το=DEFINITE κόκκινο=red@adjective-before-noun φόρεμα=dress .
      also: S E V
      not: κόκκινο > κόκκινη / κόκκινα / κόκκινος @noun-gender(φόρεμα,NEUTER)
    what-kind.5:
      say: S [ αυτή=this>that ] | V είναι=be | C [ μια=INDEFINITE ] καλή=good@adjective-agrees τιμή=price .
      also: (V C) S
      not: καλή > καλό / καλός / καλές @adjective-agrees
    counting-and-amounts.1:
      say: S ο=DEFINITE Τομ=tom | V αγοράζει=buy | O τρεις=three+FEMININE@word-agrees-with(τρεις,ντομάτες) ντομάτες=tomato+PLURAL .
      also: V (S O) / O V S
      not: τρεις ντομάτες > τρία ντομάτες @word-agrees-with(τρεις,ντομάτες) / τρεις ντομάτα / τρία ντομάτα @plural-form
    counting-and-amounts.2:
      say: V χρειαζόμαστε=need+we | O έξι=six αυγά=egg+PLURAL@plural-form .
      also: O V
      not: αυγά > αυγό @plural-form / αυγών / αυγού @object-case(ACCUSATIVE)
    counting-and-amounts.3:
      say: V θα=CONDITIONAL ήθελα=want+i | O δύο=two μπουκάλια=bottle+PLURAL@plural-form νερό=water@no-article .
      also:
        - O V
        - ήθελα δύο μπουκάλια νερό
    counting-and-amounts.4:
      say: V υπάρχουν=exist+PLURAL | S@existing-thing-after-verb πολλά=many@word-agrees-with(πολλά,μαγαζιά) μαγαζιά=store+PLURAL | P σε=at>on αυτόν=this τον=DEFINITE δρόμο=street .
      also: (P V) S / S V P
      not: πολλά > πολύ / πολλές / πολλοί @word-agrees-with(πολλά,μαγαζιά)
    counting-and-amounts.5:
      say: V έχω=have+i | O λίγα=a-little@word-agrees-with(λίγα,χρήματα) χρήματα=money .
      also: O V
      not: λίγα > λίγο / λίγη / λίγες @word-agrees-with(λίγα,χρήματα)
    story.1:
      say: S ο=DEFINITE Λέο=leo | V θέλει=want | O ένα=INDEFINITE καινούριο=new παλτό=coat .
    story.2:
      say: V είναι=be+he | M με=with τη=DEFINITE Μία=mia | P σε=in ένα=INDEFINITE ακριβό=expensive μαγαζί=store .
    story.3:
      say: S ο=DEFINITE Λέο=leo | V δοκιμάζει=try-on | O πέντε=five μαύρα=black και=and τέσσερα=four μπλε=blue@word-never-changes(μπλε) παλτά=coat+PLURAL .
    story.4:
      say: S αυτά=this+PLURAL τα=DEFINITE παλτά=coat+PLURAL | X δεν=not | E του=he+GENITIVE | V αρέσουν=like .
    story.5:
      say: T τότε=then | V βλέπει=see+he | O ένα=INDEFINITE καφέ=brown παλτό=coat | P πάνω=on σε=on+PART μια=INDEFINITE καρέκλα=chair .
    story.6:
      say: V θέλω=want+i | O αυτό=this το=DEFINITE όμορφο=beautiful παλτό=coat !
    story.7:
      say: X Λέο=leo , | S αυτό=this>that | V είναι=be | C το=DEFINITE παλιό=old σου=your παλτό=coat .
  questions:
    - Πόσα μαύρα παλτά δοκιμάζει ο Λέο; | Πέντε. | Τέσσερα. | Δύο.
    - Ποιο παλτό αρέσει στον Λέο; | Το παλιό του παλτό. | Ένα μπλε παλτό. | Το παλτό της Μίας.

getting-to-know-you:
  title: Γνωριμίες
  patterns:
    asking-what-who:
      name: Ρωτάμε τι και ποιος
      shape:
        - τι V S ;
        - ποιος V O ;
      notes: question-word-first verb-after-question-word
      forms: ποιος, ποια, ποιο
    asking-where-when:
      name: Ρωτάμε πού και πότε
      shape:
        - πού V S ;
        - πότε V S ;
      notes: question-word-first verb-after-question-word
  sentences:
    asking-what-who.1:
      say: O τι=what@question-word-first | V σπουδάζεις=study+you ;
      not: τι σπουδάζεις > τι σπουδάζετε @form-matches-listener / ποιος σπουδάζεις @word-for-this-sense(τι,ποιος) / τι είσαι σπουδάζεις @word-not-needed(είσαι)
    asking-what-who.2:
      say: C πώς=how>what@fixed-expression(πώς_σας_λένε) | O σας=you+POLITE>you+your | V@verb-after-object λένε=say+they>name ;
      not: πώς σας λένε > πώς λένε σας @pronoun-before-verb / πώς σε λένε @form-matches-listener / ποιο σας λένε @fixed-expression(πώς_σας_λένε)
    asking-what-who.3:
      say: C ποια=who+FEMININE@word-agrees-with(ποια,γυναίκα) | V είναι=be | S εκείνη=that η=DEFINITE ψηλή=tall γυναίκα=woman ;
      also:
        - S C V
        - ποια είναι η ψηλή εκείνη γυναίκα
        - ποια είναι η ψηλή γυναίκα εκείνη
        - η ψηλή εκείνη γυναίκα ποια είναι
      not: ποια > ποιος / ποιο / ποιες @word-agrees-with(ποια,γυναίκα)
    asking-what-who.4:
      say: O τι=what@question-word-first | V σημαίνει=mean | S αυτή=this η=DEFINITE λέξη=word ;
      also:
        - S O V
        - τι σημαίνει η λέξη αυτή
        - η λέξη αυτή τι σημαίνει
      not: σημαίνει αυτή η λέξη > αυτή η λέξη σημαίνει @verb-after-question-word / σημαίνει αυτή λέξη @word-needed(η) / σημαίνει αυτό η λέξη @word-agrees-with(αυτή,λέξη)
    asking-what-who.5:
      say: S ποιος=who@question-word-first | V έχει=have | O [ κάποια=some:κάποιος ] ερώτηση=question ;
      also: O S V
    asking-where-when.1:
      say: P πού=where@question-word-first | V μένεις=live+you ;
      not: πού μένεις > πού μένετε @form-matches-listener / όπου μένεις @word-for-this-sense(πού,όπου) / σε πού μένεις @word-not-needed(σε)
    asking-where-when.2:
      say: T πότε=when@question-word-first | V αρχίζει=start | S το=DEFINITE πάρτι=party ;
      also: S T V
      not: πότε αρχίζει το πάρτι > πότε το πάρτι αρχίζει @verb-after-question-word / όταν αρχίζει το πάρτι @word-for-this-sense(πότε,όταν) / ποτέ αρχίζει το πάρτι @word-for-this-sense(πότε,ποτέ)
    asking-where-when.3:
      say: P πού=where@question-word-first | V είναι=be | S η=DEFINITE τουαλέτα=restroom ;
      also: S P V
      not: είναι η τουαλέτα > η τουαλέτα είναι @verb-after-question-word / είναι την τουαλέτα @subject-case(NOMINATIVE) / είναι το τουαλέτα @article-agrees
    asking-where-when.4:
      say: T πότε=when@question-word-first | V κλείνει=close | S η=DEFINITE βιβλιοθήκη=library ;
      also: S T V
    asking-where-when.5:
      say: P πού=where@question-word-first | V είναι=be | S οι=DEFINITE καλεσμένοι=guest+PLURAL μας=our ;
      also: S P V
    story.1:
      say: S ο=DEFINITE Λέο=leo | V μιλάει=talk | M με=with μια=INDEFINITE γυναίκα=woman | P στο=in+DEFINITE τρένο=train .
    story.2:
      say: P πού=where | V δουλεύετε=work+you+POLITE ;
    story.3:
      say: V δουλεύω=work+i | P σε=in ένα=INDEFINITE γραφείο=office | Pb κοντά=near στην=to+DEFINITE παλιά=old γέφυρα=bridge .
    story.4:
      say: P εκεί=there | V δουλεύει=work | S@new-subject-last και=and>also η=DEFINITE μικρή=small>younger-sister μου=my αδερφή=younger-sister , | L2 και=and | S2 η=DEFINITE προϊσταμένη=boss:η_προϊσταμένη της=her | V2 είναι=be | C2 πολύ=very αυστηρή=strict !
      clauses: 2=main
    story.5:
      say: C πώς=how>what | V λένε=say+they>name | O την=DEFINITE αδερφή=younger-sister σας=your+POLITE ;
    story.6:
      say: O τη=she+ACCUSATIVE>she+her | V λένε=say+they>name | C Μία=mia .
    story.7:
      say: S εγώ=i | V είμαι=be | C η=DEFINITE πολύ=very αυστηρή=strict προϊσταμένη=boss:η_προϊσταμένη της=her .
  questions:
    - Πού είναι το γραφείο; | Κοντά στη γέφυρα. | Κοντά στη βιβλιοθήκη. | Κοντά στο ξενοδοχείο.
    - Ποια είναι η γυναίκα στο τρένο; | Η προϊσταμένη της Μίας. | Η γιατρός της Μίας. | Η γειτόνισσα της Μίας.

in-town:
  title: Στην πόλη
  patterns:
    going-and-coming:
      name: Πού πάμε και από πού ερχόμαστε
      shape:
        - S V σε P
        - S V από P
      notes: destination-marker(σε) source-marker(από) preposition-takes-case(από,ACCUSATIVE)
      forms:
        - η αγορά → στην αγορά
        - ο σταθμός → από τον σταθμό
    giving-instructions:
      name: Δίνουμε οδηγίες
      shape:
        - V O
        - μην V O
      notes: command-form negative-command-with(μην)
      forms:
        - ανοίγω → άνοιξε, ανοίξτε
        - στρίβω → στρίψε, στρίψτε
        - ξεχνάω → μην ξεχάσεις, μην ξεχάσετε
  sentences:
    going-and-coming.1:
      say: S ο=DEFINITE Τομ=tom | V πηγαίνει=go | P στην=to+DEFINITE@destination-marker(σε) αγορά=market .
      also:
        - V (S P) / P V S
        - S P V
      not: στην > σε την @contraction(σε,την) / σε η @preposition-takes-case(σε,ACCUSATIVE) / στο @noun-gender(αγορά,FEMININE)
    going-and-coming.2:
      say: S αυτό=this το=DEFINITE τρένο=train | V έρχεται=come | P από=from@source-marker(από) [ το=DEFINITE ] Παρίσι=paris .
      also:
        - (V P) S
        - το τρένο αυτό έρχεται από το Παρίσι
        - S P V
        - από το Παρίσι έρχεται το τρένο αυτό
        - έρχεται από το Παρίσι το τρένο αυτό
    going-and-coming.3:
      say: S αυτό=this το=DEFINITE λεωφορείο=bus | V πηγαίνει=go | P στο=to+DEFINITE@destination-marker(σε) αεροδρόμιο=airport ;
      also:
        - V (S P) / (S P-V)
        - το λεωφορείο αυτό πηγαίνει στο αεροδρόμιο
        - πηγαίνει το λεωφορείο αυτό στο αεροδρόμιο
        - πηγαίνει στο αεροδρόμιο το λεωφορείο αυτό
        - στο αεροδρόμιο πηγαίνει το λεωφορείο αυτό
    going-and-coming.4:
      say: T τα=DEFINITE Σάββατα=saturday+PLURAL | V πηγαίνουμε=go+we | P στην=to+DEFINITE@destination-marker(σε) παραλία=beach .
      also:
        - V (T P) / P V T
        - T P V
      not: στην > στο / στον / στα @noun-gender(παραλία,FEMININE)
    going-and-coming.5:
      say: V περπατάω=walk+i | P από=from@source-marker(από) τον=DEFINITE σταθμό=station+ACCUSATIVE | Pb μέχρι=until>to το=DEFINITE γραφείο=office .
      also: (V P Pb)
      not: τον σταθμό > ο σταθμός / τον σταθμός / του σταθμού @preposition-takes-case(από,ACCUSATIVE)
    giving-instructions.1:
      say: V ανοίξτε=open+IMPERATIVE+POLITE@command-form | O την=DEFINITE πόρτα=door , | X [ παρακαλώ=please ] .
      also:
        - X , V O / V , X , O
        - O V , X
      not: ανοίξτε την > άνοιξε την @form-matches-listener / ανοίξτε η / ανοίξτε της @object-case(ACCUSATIVE)
    giving-instructions.2:
      say: V στρίψτε=turn+IMPERATIVE+POLITE@command-form | P δεξιά=right-direction | Pb στη=at+DEFINITE γωνία=corner .
      also:
        - (Pb V) P
        - P V Pb / Pb P V
      not: στρίψτε > στρίψε @form-matches-listener / στρίψει / στρίψω @command-form
    giving-instructions.3:
      say: V κοίτα=look+IMPERATIVE@command-form | O τον=DEFINITE χάρτη=map@verb-takes-direct-object(κοιτάζω) .
      also: O V
    giving-instructions.4:
      say: X μην=not:μην@negative-command-with(μην) | V ξεχάσεις=forget+you+SUBJUNCTIVE | O το=DEFINITE εισιτήριό=ticket σου=your !
      also: O X V
      not: μην ξεχάσεις > δεν ξεχάσεις / όχι ξεχάσεις @negative-command-with(μην) / μην ξέχασε @verb-form-after(μην,SUBJUNCTIVE)
    giving-instructions.5:
      say: V περιμένετε=wait+IMPERATIVE+PLURAL@command-form | P εδώ=here , | X [ παρακαλώ=please ] .
      also: X , V P / V , X , P / P V , X
    story.1:
      say: S η=DEFINITE Μία=mia | V πηγαίνει=go | P στο=to+DEFINITE πάρκο=park | M με=with τον=DEFINITE σκύλο=dog του=DEFINITE+GENITIVE Τομ=tom .
    story.2:
      say: V ξεχνάει=forget+she | O τον=DEFINITE δρόμο=way-route για=for το=DEFINITE σπίτι=home | L2 και=and | V2 τηλεφωνεί=call | R2 στον=to+DEFINITE Τομ=tom .
      clauses: 2=main
    story.3:
      say: X μην=not:μην | V ανησυχείς=worry+you , | V2 ακολούθησε=follow+IMPERATIVE | O2 τον=DEFINITE σκύλο=dog .
      clauses: 2=main
    story.4:
      say: S ο=DEFINITE σκύλος=dog | V τρέχει=run | P από=from το=DEFINITE πάρκο=park | Pb στην=to+DEFINITE αγορά=market .
    story.5:
      say: P εκεί=there | S ο=DEFINITE σκύλος=dog | V κάθεται=sit | L2 και=and | V2 κοιτάζει=look | O2 ένα=INDEFINITE μεγάλο=big κόκαλο=bone .
      clauses: 2=main
    story.6:
      say: S η=DEFINITE Μία=mia | V περιμένει=wait | T δέκα=ten λεπτά=minute+PLURAL | L2 και=and | T2 μετά=then:μετά | V2 αγοράζει=buy | O2 το=DEFINITE κόκαλο=bone .
      clauses: 2=main
    story.7:
      say: T τώρα=now | S ο=DEFINITE σκύλος=dog | V θυμάται=remember | O τον=DEFINITE δρόμο=way-route για=for το=DEFINITE σπίτι=home !
  questions:
    - Πού τρέχει ο σκύλος; | Στην αγορά. | Στον σταθμό. | Στην παραλία.
    - Τι αγοράζει η Μία; | Ένα κόκαλο. | Έναν χάρτη. | Ένα εισιτήριο.

free-time:
  title: Ελεύθερος χρόνος
  patterns:
    being-able:
      name: Λέμε τι μπορούμε να κάνουμε
      shape:
        - ξέρω να V
        - μπορώ να V
      notes: skill-or-possibility(ξέρω,μπορώ) verb-linker(να) verb-agrees
      forms:
        - ξέρω να χορεύω → ξέρεις να χορεύεις
        - μπορώ να έρθω → μπορούμε να έρθουμε
    how-often:
      name: Λέμε πόσο συχνά
      shape:
        - S V T O
        - T V O
      notes: present-for-habit frequency-after-verb
      forms: πάντα, συχνά, μερικές φορές, κάθε μέρα
  sentences:
    being-able.1:
      say: V ξέρω=know+i>can+i@skill-or-possibility(ξέρω,μπορώ) | Vb να=SUBJUNCTIVE@verb-linker(να) κολυμπάω=swim+i .
      also: Vb V
      not: να κολυμπάω > κολυμπάω @word-needed(να) / να κολυμπάει / να κολυμπάς @verb-agrees
    being-able.2:
      say: S ο=DEFINITE Ομάρ=omar | V ξέρει=know>can@skill-or-possibility(ξέρω,μπορώ) | Vb [ να=SUBJUNCTIVE παίζει=play-music ] | O κιθάρα=guitar@no-article .
      also: V (S Vb-O) / O V Vb S / S V O Vb
    being-able.3:
      say: V ξέρεις=know+you>can+you@ability-with(ξέρω_να) | Vb να=SUBJUNCTIVE χορεύεις=dance+you@verb-agrees ;
      also: Vb V
      not: να χορεύεις > να χορεύω / να χορεύει @verb-agrees / χορεύεις να @word-before-word(να,χορεύεις)
    being-able.4:
      say: S ο=DEFINITE πατέρας=father μου=my | X δεν=not | V ξέρει=know>can@ability-with(ξέρω_να) | Vb να=SUBJUNCTIVE τραγουδάει=sing .
      also:
        - X V (S Vb)
        - Vb X V S / S Vb X V
    being-able.5:
      say: V μπορούμε=can+we@skill-or-possibility(ξέρω,μπορώ) | Vb να=SUBJUNCTIVE έρθουμε=come+we | T αύριο=tomorrow .
      also: (T V) Vb
      not: να έρθουμε > έρθουμε @word-needed(να) / να έρθει / να έρθω @verb-agrees
    how-often.1:
      say: S ο=DEFINITE Λέο=leo | V ταξιδεύει=travel@present-for-habit | T συχνά=often .
      also: (S V T)
    how-often.2:
      say: V διαβάζω=read+i | T κάθε=every@word-never-changes(κάθε) μέρα=day .
      also: T V
      not: κάθε μέρα > μέρα κάθε @word-before-noun(κάθε) / σε κάθε μέρα @word-not-needed(σε) / κάθε μέρας @time-case(ACCUSATIVE)
    how-often.3:
      say: T μερικές=some>sometimes φορές=time-occasion+PLURAL>sometimes | V βλέπουμε=watch+we@present-for-habit | O παλιές=old ταινίες=movie+PLURAL .
      also:
        - V (T O) / O V T
        - μερικές φορές βλέπουμε ταινίες παλιές
        - βλέπουμε μερικές φορές ταινίες παλιές
        - βλέπουμε ταινίες παλιές μερικές φορές
      not: μερικές φορές > μερικά φορές / μερικές ώρα / φορές μερικές @fixed-expression(μερικές_φορές)
    how-often.4:
      say: V ακούει=listen+she@present-for-habit | T πάντα=always | O μουσική=music | P στο=in+DEFINITE αυτοκίνητο=car .
      also:
        - V (T O P) / T V (O P) / P (T V) O / T P V O
        - P V O T / O V T P / T O V P
    how-often.5:
      say: V παίζουν=play+they | O τένις=tennis | T μία_φορά=once την=DEFINITE>every@time-case(ACCUSATIVE) εβδομάδα=week .
      also: (T V) O / O V T
      not: την > η / της @time-case(ACCUSATIVE) / το @noun-gender(εβδομάδα,FEMININE)
    story.1:
      say: S η=DEFINITE Νίνα=nina | V πηγαίνει=go | T συχνά=often | P στο=to+DEFINITE ποτάμι=river , | L2 αλλά=but | X2 δεν=not | V2 ξέρει=know+she>can+she | V2b να=SUBJUNCTIVE κολυμπάει=swim .
      clauses: 2=main
    story.2:
      say: S ο=DEFINITE κύριος_Σίλβα=mr-silva | V κολυμπάει=swim | P εκεί=there | T κάθε=every πρωί=morning .
    story.3:
      say: V μπορείτε=can+you+POLITE | Vb να=SUBJUNCTIVE μου=i+GENITIVE μάθετε=teach:μαθαίνω | O κολύμπι=swim:το_κολύμπι ;
    story.4:
      say: X ναι=yes , | L αλλά=but | V χρειάζομαι=need | S κι=and>also εγώ=i | O βοήθεια=help-noun . | X2 δεν=not | V2 ξέρω=know+i>can+i | V2b να=SUBJUNCTIVE στέλνω=send | O2 φωτογραφίες=photo+PLURAL .
      clauses: 2=main
    story.5:
      say: V εξασκούνται=practice-verb+they | M μαζί=together | T κάθε=every Σάββατο=saturday .
    story.6:
      say: T τώρα=now | S η=DEFINITE Νίνα=nina | V ξέρει=know>can | Vb να=SUBJUNCTIVE κολυμπάει=swim .
    story.7:
      say: L και=and | S ο=DEFINITE κύριος_Σίλβα=mr-silva | V στέλνει=send | T κάθε=every μέρα=day | O είκοσι=twenty φωτογραφίες=photo+PLURAL της=DEFINITE+GENITIVE γάτας=cat+GENITIVE του=his !
  questions:
    - Πόσο συχνά εξασκούνται μαζί η Νίνα και ο κύριος Σίλβα; | Κάθε Σάββατο. | Κάθε πρωί. | Κάθε Κυριακή.
    - Τι δείχνουν οι φωτογραφίες του κυρίου Σίλβα; | Τη γάτα του. | Τον κήπο του. | Το ποτάμι.
