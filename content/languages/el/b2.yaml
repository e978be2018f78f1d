imagining:
  title: Με τη φαντασία
  patterns:
    unreal-condition:
      name: Φανταζόμαστε μια άλλη κατάσταση
      shape:
        - αν V … , θα V
        - θα V … αν V
      notes: unreal-condition-with(αν) past-form-for-unreal unreal-result-with(θα)
      forms:
        - έχω → αν είχα
        - μαθαίνω → θα μάθαινα
    making-wishes:
      name: Κάνουμε μια ευχή
      shape:
        - μακάρι να V O
        - S θα ήθελε να V
      notes: wish-with(μακάρι_να) past-form-for-unreal
      forms:
        - έχω → μακάρι να είχα
        - ροχαλίζει → μακάρι να μη ροχάλιζε
  sentences:
    unreal-condition.1:
      say: L2 αν=if | V2 είχα=have+i+IMPERFECT@past-form-for-unreal | O2 περισσότερο=more χρόνο=time , | V θα=CONDITIONAL@unreal-result-with(θα_μάθαινα) μάθαινα=learn+i | O άλλη=other [ μία=one ] γλώσσα=language .
      also:
        - V O L2 V2 O2
        - αν είχα περισσότερο χρόνο, θα μάθαινα μία άλλη γλώσσα
        - θα μάθαινα μία άλλη γλώσσα αν είχα περισσότερο χρόνο
        - αν είχα χρόνο περισσότερο, θα μάθαινα άλλη μία γλώσσα
      not: μάθαινα > μάθω / έμαθα / μαθαίνω @unreal-result-with(θα_μάθαινα)
    unreal-condition.2:
      say: O τι=what | V θα=CONDITIONAL έκανες=do+you | L2 αν=if@unreal-condition-with(αν) | V2 ήσουν=be+you+IMPERFECT@past-form-for-unreal | C2 εκατομμυριούχος=millionaire ;
      also: L2 V2 C2 , O V
      not: ήσουν > θα είσαι / να είσαι @past-form-for-unreal / θα ήσουν @word-not-needed(θα)
    unreal-condition.3:
      say: L2 αν=if | S2 οι=DEFINITE μισθοί=salary μας=our | V2 ήταν=be+IMPERFECT@past-form-for-unreal | C2 υψηλότεροι=high+COMPARATIVE , | V θα=CONDITIONAL αγοράζαμε=buy+we | O [ ένα=INDEFINITE ] μεγαλύτερο=big+COMPARATIVE διαμέρισμα=apartment .
      also:
        - L2 V2 (S2 C2) , V O / V O L2 (S2 V2 C2 / V2 (S2 C2))
        - αν οι μισθοί μας ήταν υψηλότεροι, θα αγοράζαμε ένα διαμέρισμα μεγαλύτερο
        - θα αγοράζαμε ένα διαμέρισμα μεγαλύτερο αν οι μισθοί μας ήταν υψηλότεροι
      not: αγοράζαμε > αγοράσουμε / αγοράσαμε / αγοράζουμε @unreal-result-with(θα_αγοράζαμε)
    unreal-condition.4:
      say: S οι=DEFINITE ποδηλάτες=cyclist | V θα=CONDITIONAL@unreal-result-with(θα_ένιωθαν) ένιωθαν=feel | C πιο=more:πιο ασφαλείς=safe | L2 αν=if | S2 αυτό=this το=DEFINITE τούνελ=tunnel | V2 είχε=have+IMPERFECT@past-form-for-unreal | O2 καλύτερο=good+COMPARATIVE φωτισμό=lighting .
      also:
        - (S V-C) L2 (S2 V2-O2) / L2 (S2 V2-O2) , (S V-C)
        - οι ποδηλάτες θα ένιωθαν πιο ασφαλείς αν το τούνελ αυτό είχε καλύτερο φωτισμό
        - S , L2 S2 V2 O2 , V C / S V C L2 V2 S2 O2 / L2 V2 S2 O2 , S V C
        - αν το τούνελ αυτό είχε καλύτερο φωτισμό, οι ποδηλάτες θα ένιωθαν πιο ασφαλείς
    unreal-condition.5:
      say: L2 αν=if | V2 εξαφανίζονταν=disappear+IMPERFECT@past-form-for-unreal | S2 οι=DEFINITE μέλισσες=bee , | S πολλά=many είδη=species φυτών=plant+GENITIVE | X δεν=not | V θα=CONDITIONAL επιβίωναν=survive .
      also:
        - L2 (V2 S2) , (S X-V) / (S X-V) L2 (V2 S2)
        - S , L2 (V2 S2) , X V
    making-wishes.1:
      say: X@particle-first(μακάρι) μακάρι=wish:μακάρι@wish-with(μακάρι_να) | V να=SUBJUNCTIVE είχα=have+i+IMPERFECT@past-form-for-unreal | O περισσότερη=more ενέργεια=energy | T το=DEFINITE πρωί=morning .
      also: X (V T) O / T X V O
      not: να είχα > θα είχα / ότι είχα / αν είχα @fixed-pair(μακάρι,να)
    making-wishes.2:
      say: X@particle-first(μακάρι) μακάρι=wish:μακάρι@wish-with(μακάρι_να) | S η=DEFINITE συγκάτοικός=roommate μου=my | V να=SUBJUNCTIVE μη=not:μην ροχάλιζε=snore+IMPERFECT@past-form-for-unreal | M τόσο=so-degree δυνατά=loudly .
      also: X V (S M) / S X V M
      not: να μη > να δεν / δεν να @negation-with(μη) / μη να @word-before-word(να,μη)
    making-wishes.3:
      say: S η=DEFINITE Σάρα=sara | V θα=CONDITIONAL ήθελε=want>wish@wish-with(θα_ήθελε_να) | S2 το=DEFINITE πρόγραμμά=schedule της=her | P2 στο=at+DEFINITE νοσοκομείο=hospital | V2 να=SUBJUNCTIVE ήταν=be+IMPERFECT@past-form-for-unreal | C2 πιο=more:πιο ευέλικτο=flexible .
      clauses: 2=O
      also:
        - S V V2 (C2 S2-P2) / S V S2 V2 C2 P2
        - S V V2 S2 C2 P2 / S V V2 C2 S2 P2
    making-wishes.4:
      say: X@particle-first(μακάρι) μακάρι=wish:μακάρι@wish-with(μακάρι_να) | V να=SUBJUNCTIVE μπορούσες=can+you+IMPERFECT@past-form-for-unreal | Vb να=SUBJUNCTIVE δεις=see | O αυτό=this το=DEFINITE ουράνιο_τόξο=rainbow | M μαζί=together>with μας=we .
      also:
        - X V Vb M O
        - μακάρι να μπορούσες να δεις το ουράνιο τόξο αυτό μαζί μας
        - μακάρι να μπορούσες να δεις μαζί μας το ουράνιο τόξο αυτό
      not: μακάρι να > μακάρι θα / μακάρι ότι / μακάρι που @fixed-pair(μακάρι,να)
    making-wishes.5:
      say: V εύχεστε=wish+you+POLITE@wish-with(εύχομαι_να) | T [ ποτέ=ever ] | V2 να=SUBJUNCTIVE μένατε=live+you+IMPERFECT@past-form-for-unreal | P2 σε=in [ ένα=INDEFINITE ] ήσυχο=quiet προάστιο=suburb ;
      clauses: 2=O
      also: εύχεστε ποτέ να μένατε σε ένα προάστιο ήσυχο
    story.1:
      say: M κουρασμένος=tired και=and κακόκεφος=gloomy , | S ο=DEFINITE Τομ=tom | V καθαρίζει=clean-verb>peel | O πατάτες=potato | P στην=in+DEFINITE καυτή=hot κουζίνα=kitchen του=his .
    story.2:
      say: X@particle-first(μακάρι) μακάρι=wish:μακάρι | V να=SUBJUNCTIVE είχα=have+i+IMPERFECT | O κότερο=yacht | M αντί=instead-of για=instead-of+PART εστιατόριο=restaurant .
    story.3:
      say: L2 αν=if | V2 είχες=have+you+IMPERFECT | O2 κότερο=yacht , | O τι=what | V θα=CONDITIONAL έκανες=do+you | T όλη=all μέρα=day ;
    story.4:
      say: V θα=CONDITIONAL σάλπαρα=sail:σαλπάρω+i | P για=for>to ένα=INDEFINITE νησί=island | L2 και=and | V2 θα=CONDITIONAL μαγείρευα=cook+i | O2 κακαβιά=fish+stew | R2 για=for τους=DEFINITE χωριανούς=villager:ο_χωριανός .
      clauses: 2=main
    story.5:
      say: X συγχαρητήρια=congratulations , | T μόλις=just | V άνοιξες=open+you+AORIST | O κι=and>also άλλο=other εστιατόριο=restaurant !
  questions:
    - Τι κάνει ο Τομ ενώ ονειρεύεται; | Καθαρίζει πατάτες. | Πλένει πιάτα. | Ψήνει ψωμί.
    - Τι θα έκανε ο Τομ στο νησί; | Θα μαγείρευε για τον κόσμο. | Θα κοιμόταν στην παραλία. | Θα έχτιζε ένα σπίτι.

regrets:
  title: Όσα μετανιώνουμε
  patterns:
    unreal-past:
      name: Φανταζόμαστε ένα άλλο παρελθόν
      shape: αν είχα V+ει , θα είχα V+ει
      notes: unreal-past-with(αν_είχα) auxiliary-forms-tense(είχα,PAST_PERFECT)
      forms:
        - φεύγω → αν είχα φύγει
        - προλαβαίνω → θα είχα προλάβει
    past-mistakes:
      name: Τι έπρεπε να είχε γίνει
      shape:
        - έπρεπε να είχα V+ει O
        - δεν έπρεπε να είχα V+ει O
      notes: should-have-with(έπρεπε_να_είχα) word-never-changes(έπρεπε)
  sentences:
    unreal-past.1:
      say: L2 αν=if | V2 είχα=PAST_PERFECT+i@unreal-past-with(αν_είχα) φύγει=leave | T2 νωρίτερα=early+COMPARATIVE , | V θα=CONDITIONAL είχα=PAST_PERFECT+i προλάβει=catch-transport | O το=DEFINITE τρένο=train .
      also: V O L2 V2 T2
      not: είχα φύγει > έχω φύγει @form-needed(PAST_PERFECT) / είχα έφυγα / είχα φύγω @one-verb-changes
    unreal-past.2:
      say: L2 αν=if | V2 είχες=PAST_PERFECT+you@unreal-past-with(αν_είχες) ακολουθήσει=follow | O2 τη=DEFINITE συνταγή=recipe , | S οι=DEFINITE τηγανίτες=pancake | X δεν=not | V θα=CONDITIONAL είχαν=PAST_PERFECT καεί=burn-intransitive .
      also:
        - L2 V2 O2 , X V S / (S X-V) L2 V2 O2
        - S , L2 V2 O2 , X V
      not: είχαν καεί > έχουν καεί @form-needed(PAST_PERFECT) / είχαν καούν / είχαν κάηκαν @one-verb-changes
    unreal-past.3:
      say: V θα=CONDITIONAL είχαμε=PAST_PERFECT+we φτάσει=arrive | T νωρίτερα=earlier>soon | L2 αν=if | V2 είχαμε=PAST_PERFECT+we@unreal-past-with(αν_είχαμε) διαλέξει=choose | O2 άλλη=other διαδρομή=route .
      also:
        - L2 V2 O2 , V T
        - θα είχαμε φτάσει νωρίτερα αν διαλέγαμε άλλη διαδρομή
        - αν διαλέγαμε άλλη διαδρομή, θα είχαμε φτάσει νωρίτερα
      not: διαλέξει > διαλέξαμε / διαλέξουμε / διαλέγαμε @one-verb-changes
    unreal-past.4:
      say: L2 αν=if | X2 δεν=not | V2 είχε=PAST_PERFECT@unreal-past-with(αν_δεν_είχε) έρθει=come | S2 το=DEFINITE ελικόπτερο=helicopter , | S οι=DEFINITE ναυτικοί=sailor | V θα=CONDITIONAL είχαν=PAST_PERFECT πνιγεί=drown .
      also:
        - L2 (X2-V2 S2) , (S V) / (S V) L2 (X2-V2 S2)
        - S , L2 (X2-V2 S2) , V
    unreal-past.5:
      say: V θα=CONDITIONAL είχε=PAST_PERFECT+she παραιτηθεί=resign | L2 αν=if | S2 ο=DEFINITE εργοδότης=employer [ της=her ] | O2 την=she+ACCUSATIVE | V2 είχε=PAST_PERFECT@unreal-past-with(αν_είχε) πληρώσει=pay | M2 περισσότερο=more ;
      also:
        - V L2 O2 V2 (S2 M2) / L2 (S2 O2-V2-M2) , V
        - L2 O2 V2 S2 M2 , V
    past-mistakes.1:
      say: V [ θα=CONDITIONAL ] έπρεπε=should@should-have-with(έπρεπε_να_είχα) | Vb να=SUBJUNCTIVE είχα=PAST_PERFECT+i διαβάσει=read | O το=DEFINITE συμβόλαιο=contract | M πιο=more:πιο προσεκτικά=carefully .
      also:
        - V Vb M O
        - M V Vb O
      not: να είχα διαβάσει > είχα διαβάσει @word-needed(να) / να είχα διάβασα @one-verb-changes / να ήμουν διαβάσει @auxiliary-forms-tense(είχα,PAST_PERFECT)
    past-mistakes.2:
      say: V [ θα=CONDITIONAL ] έπρεπε=should@should-have-with(έπρεπε_να_είχατε) | Vb να=SUBJUNCTIVE είχατε=PAST_PERFECT+you συμβουλευτεί=consult | O γιατρό=doctor | L2 πριν=before | V2 πάρετε=take-medicine+you | O2 αυτό=this το=DEFINITE φάρμακο=medication .
      also:
        - L2 V2 O2 , V Vb O
        - θα έπρεπε να είχατε συμβουλευτεί γιατρό πριν πάρετε το φάρμακο αυτό
        - V , L2 V2 O2 , Vb O
        - πριν πάρετε το φάρμακο αυτό, θα έπρεπε να είχατε συμβουλευτεί γιατρό
    past-mistakes.3:
      say: X δεν=not | V έπρεπε=should@should-have-with(δεν_έπρεπε_να_είχαμε) | Vb να=SUBJUNCTIVE είχαμε=PAST_PERFECT+we ξοδέψει=spend | O όλες=all τις=DEFINITE οικονομίες=savings μας=our | M σε=in>on έπιπλα=furniture .
      also:
        - X V Vb M O
        - δεν έπρεπε να είχαμε ξοδέψει όλες μας τις οικονομίες σε έπιπλα
        - δεν έπρεπε να είχαμε ξοδέψει σε έπιπλα όλες μας τις οικονομίες
      not: δεν έπρεπε να > δεν πρέπαμε να @word-never-changes(έπρεπε) / μην έπρεπε να @negation-with(δεν) / δεν έπρεπε ότι @verb-linker(να)
    past-mistakes.4:
      say: S ο=DEFINITE κατασκευαστής=manufacturer | V έπρεπε=should@should-have-with(έπρεπε_να_είχε) | Vb να=SUBJUNCTIVE είχε=PAST_PERFECT προειδοποιήσει=warn | O τους=DEFINITE πελάτες=customer | M για=about τα=DEFINITE ελαττωματικά=faulty καλώδια=cable .
      also:
        - (S V) Vb (O M)
        - ο κατασκευαστής έπρεπε να προειδοποιήσει τους πελάτες για τα ελαττωματικά καλώδια
        - V Vb S O M / M S V Vb O
      not: είχε > ήταν @auxiliary-forms-tense(είχα,PAST_PERFECT) / είχαν / είχα @verb-agrees
    past-mistakes.5:
      say: X@question-particle-first(μήπως) [ μήπως=perhaps:μήπως ] | V έπρεπε=should@should-have-with(έπρεπε_να_είχα) | Vb να=SUBJUNCTIVE είχα=PAST_PERFECT+i απαντήσει=respond | M πιο=more:πιο ήρεμα=calmly | O στην=to+DEFINITE κριτική=criticism της=her ;
      also: X V Vb O M / V X Vb (M O)
    story.1:
      say: S ο=DEFINITE κύριος_Σίλβα=mr-silva | V επιστρέφει=return | P από=from ένα=INDEFINITE μεγάλο=big>long ταξίδι=trip | L2 και=and | V2 βρίσκει=find | O2 τον=DEFINITE κήπο=garden του=his | C2 γεμάτο=full αγριόχορτα=weed .
      clauses: 2=main
    story.2:
      say: X συγγνώμη=sorry , | Xb δεν=not | V έπρεπε=should | Vb να=SUBJUNCTIVE είχα=PAST_PERFECT+i παραμελήσει=neglect | O τον=DEFINITE κήπο=garden σας=your+POLITE .
    story.3:
      say: T τότε=then | V ανακαλύπτουν=discover+they | O μια=INDEFINITE τεράστια=enormous κολοκύθα=pumpkin | P πίσω_από=behind τους=DEFINITE θάμνους=hedge:οι_θάμνοι .
    story.4:
      say: L2 αν=if | V2 ήμουν=be+i+IMPERFECT | P2 εδώ=here , | V θα=CONDITIONAL είχα=PAST_PERFECT+i ξεριζώσει=remove:ξεριζώνω | O αυτό=this το=DEFINITE φυτό=plant | M μαζί=together με=with τα=DEFINITE αγριόχορτα=weed .
    story.5:
      say: S η=DEFINITE κολοκύθα=pumpkin | V κερδίζει=win | O βραβείο=prize | L2 και=and | S2 ο=DEFINITE Ομάρ=omar | V2 αυτοαποκαλείται=call-name:αυτοαποκαλούμαι+self | T2 πλέον=now:πλέον | M2 περήφανα=proudly | C2 κηπουρός=gardener .
      clauses: 2=main
  questions:
    - Πού μεγαλώνει η κολοκύθα; | Πίσω από τους θάμνους. | Δίπλα στην αυλόπορτα. | Κάτω από ένα παγκάκι.
    - Γιατί γλίτωσε το φυτό; | Ο Ομάρ παραμέλησε τον κήπο. | Ο Ομάρ το πότιζε κάθε μέρα. | Ο κύριος Σίλβα το σκέπασε.

getting-things-done:
  title: Δουλειές που πρέπει να γίνουν
  patterns:
    having-things-done:
      name: Αναθέτουμε μια δουλειά σε άλλον
      shape:
        - δίνω O να το V+ουν
        - βάζω να V+ουν O
      notes: have-done-with(δίνω_να) have-done-with(βάζω_να)
    making-and-letting:
      name: Βάζουμε ή αφήνουμε κάποιον να κάνει κάτι
      shape:
        - S με βάζει να V
        - S με κάνει να V
        - S με αφήνει να V
      notes: causative-with(βάζω_να) permission-with(αφήνω_να) object-case(ACCUSATIVE)
  sentences:
    having-things-done.1:
      say: V έδωσα=give+i+AORIST@have-done-with(δίνω_για) | O το=DEFINITE λάπτοπ=laptop [ μου=my ] | M για=for επισκευή=repair-noun>repair | P σε=at [ ένα=INDEFINITE ] μαγαζί=store κοντά=near στην=to+DEFINITE αγορά=market .
      also:
        - V M O P / V O P M
        - P V (O M)
      not: για επισκευή > να επισκευή / επισκευή @have-done-with(δίνω_για) / για επισκευάσει @word-needed(να)
    having-things-done.2:
      say: T την=DEFINITE επόμενη=next εβδομάδα=week | V θα=FUTURE βάλουμε=put+we>CAUSATIVE+we@have-done-with(βάζω_να) | Vb να=SUBJUNCTIVE [ μας=we+GENITIVE ] βάψουν=paint+they | O το=DEFINITE ταβάνι=ceiling της=DEFINITE κουζίνας=kitchen+GENITIVE .
      also: V Vb (O T) / V T Vb O
      not: βάψουν > βαμμένο / έβαψαν / βάφοντας @verb-form-after(να,SUBJUNCTIVE)
    having-things-done.3:
      say: P πού=where | V μπορώ=can+i | Vb να=SUBJUNCTIVE δώσω=give@have-done-with(δίνω_να) | O το=DEFINITE πτυχίο=diploma μου=my | V2 να=SUBJUNCTIVE μεταφραστεί=translate+PASSIVE | M2 στα=in+DEFINITE>into αγγλικά=english ;
      also: P V Vb V2 (O M2)
    having-things-done.4:
      say: V [ θα=CONDITIONAL ] έπρεπε=should | Vb να=SUBJUNCTIVE βάλετε=put+you>CAUSATIVE+you@have-done-with(βάζω_να) | Vc να=SUBJUNCTIVE καθαρίσουν=clean-verb+they | O την=DEFINITE καμινάδα=chimney [ σας=your ] | T πριν=before [ από=before+PART ] τον=DEFINITE χειμώνα=winter .
      also:
        - (T V) Vb Vc O
        - θα έπρεπε να βάλετε να σας καθαρίσουν την καμινάδα πριν από τον χειμώνα
        - V Vb Vc T O / V Vb T Vc O
        - πριν από τον χειμώνα θα έπρεπε να βάλετε να σας καθαρίσουν την καμινάδα
    having-things-done.5:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak | V έδωσε=give+AORIST>CAUSATIVE@have-done-with(δίνω_να) | Vb να=SUBJUNCTIVE τυπώσουν=print+they | O καινούρια=new φυλλάδια=brochure | M για=for το=DEFINITE συνέδριο=conference .
      also:
        - (M S) V Vb O / S V Vb M O
        - V S Vb O M / S V O Vb M
        - η κυρία Νόβακ έδωσε να τυπώσουν φυλλάδια καινούρια για το συνέδριο
      not: να τυπώσουν > τυπώσουν @word-needed(να) / να τύπωσαν @verb-form-after(να,SUBJUNCTIVE) / ότι τυπώσουν @verb-linker(να)
    making-and-letting.1:
      say: S ο=DEFINITE πελάτης=client | O μάς=we+ACCUSATIVE | V έβαλε=put+AORIST>CAUSATIVE@causative-with(βάζω_να) | Vb να=SUBJUNCTIVE αλλάξουμε=change+we | Ob το=DEFINITE σχέδιο=design | T@duration-after-verb τρεις=three φορές=time-occasion .
      also:
        - S O V (Vb T) Ob / T (S O-V) Vb Ob
        - O V S Vb (Ob T) / S T O V Vb Ob
      not: να αλλάξουμε > αλλάξουμε @word-needed(να) / να αλλάξει @verb-agrees / να αλλάξαμε @verb-form-after(να,SUBJUNCTIVE)
    making-and-letting.2:
      say: S η=DEFINITE σπιτονοικοκυρά=landlady [ μου=my ] | O με=i+ACCUSATIVE | V αφήνει=let@permission-with(αφήνω_να) | Vb να=SUBJUNCTIVE φυλάω=keep-store+i | Ob το=DEFINITE ποδήλατό=bicycle μου=my | P στο=in+DEFINITE υπόγειο=cellar .
      also: (S O-V) Vb (Ob P)
      not: με αφήνει > αφήνει με @pronoun-before-verb / αφήνει εγώ @object-case(ACCUSATIVE) / με αφήνω @verb-agrees
    making-and-letting.3:
      say: S αυτή=this η=DEFINITE μελωδία=melody | O με=i+ACCUSATIVE | V κάνει=do>CAUSATIVE@causative-with(κάνω_να) | T πάντα=always | Vb να=SUBJUNCTIVE σκέφτομαι=think:σκέφτομαι+i | Ob τη=DEFINITE γυναίκα=woman>wife μου=my .
      also:
        - (S T) O V Vb Ob / S O V Vb T Ob
        - η μελωδία αυτή με κάνει πάντα να σκέφτομαι τη γυναίκα μου
        - S O V Vb Ob T / (T O-V) S Vb Ob
        - η μελωδία αυτή πάντα με κάνει να σκέφτομαι τη γυναίκα μου
    making-and-letting.4:
      say: X [ σε_παρακαλώ=please ] , | Xb μην=not:μην | V αφήνεις=let+you@permission-with(αφήνω_να) | O τον=DEFINITE σκύλο=dog σου=your | Vb να=SUBJUNCTIVE μασάει=chew | Ob το=DEFINITE χαλί=rug .
      also: Xb V O Vb Ob , X / Xb V , X , O Vb Ob
      not: να μασάει > μασάει @word-needed(να) / να μασάς @verb-agrees / ότι μασάει @verb-linker(να)
    making-and-letting.5:
      say: T χθες=yesterday | S η=DEFINITE Σάρα=sara και=and ο=DEFINITE Ομάρ=omar | V άφησαν=let+AORIST@permission-with(αφήνω_να) | O την=DEFINITE κόρη=daughter τους=their | Vb να=SUBJUNCTIVE στολίσει=decorate | Ob την=DEFINITE τούρτα=cake .
      also:
        - S (V T) O Vb Ob / S V O (Vb-Ob T)
        - χθες ο Ομάρ και η Σάρα άφησαν την κόρη τους να στολίσει την τούρτα
        - T V S O Vb Ob
        - ο Ομάρ και η Σάρα άφησαν την κόρη τους να στολίσει την τούρτα χθες
        - ο Ομάρ και η Σάρα άφησαν χθες την κόρη τους να στολίσει την τούρτα
    story.1:
      say: S ο=DEFINITE Ομάρ=omar | V δίνει=give>clean-verb | P στο=to+DEFINITE καθαριστήριο=clean-verb+store | O το=DEFINITE μοναδικό=only-adj του=his κοστούμι=suit | M για=for τη=DEFINITE συναυλία=concert του=DEFINITE σχολείου=school+GENITIVE .
    story.2:
      say: L2 πριν=before | V2 φύγει=leave , | V αφήνει=let+he | O την=DEFINITE κόρη=daughter του=his | Vb να=SUBJUNCTIVE φάει=eat | Ob κεράσια=cherry | P στα=at+DEFINITE>on γόνατά=lap του=his .
    story.3:
      say: S ένας=INDEFINITE κόκκινος=red λεκές=stain | V εμφανίζεται=appear | P στο=at+DEFINITE>on σακάκι=jacket του=his | L2 και=and | S2 η=DEFINITE Σάρα=sara | O2 τον=he+ACCUSATIVE | V2 βάζει=put>CAUSATIVE | V2b να=SUBJUNCTIVE σταθεί=stand | C2 ακίνητος=still-motionless .
      clauses: 2=main
    story.4:
      say: V καρφιτσώνει=pin-verb+she | M ήρεμα=calmly | O μια=INDEFINITE τουλίπα=tulip | P πάνω=on>over στον=at+DEFINITE λεκέ=stain .
    story.5:
      say: P στη=at+DEFINITE συναυλία=concert | S οι=DEFINITE συνάδελφοί=colleague του=his | V λένε=say | L2 ότι=that-clause | X2 δεν=not | V2 ήταν=be+he+PAST>look-seem+he | T2 ποτέ=never | C2 τόσο=so-degree κομψός=elegant .
      clauses: 2=O
  questions:
    - Από τι γίνεται ο λεκές; | Από κεράσια. | Από ντοματόσουπα. | Από κόκκινη μπογιά.
    - Πώς λύνει η Σάρα το πρόβλημα; | Κρύβει τον λεκέ. | Πλένει το σακάκι. | Δανείζεται ένα κοστούμι.

cause-and-effect:
  title: Αιτία και αποτέλεσμα
  patterns:
    degree-and-result:
      name: Λέμε πόσο έντονο είναι το αποτέλεσμα
      shape:
        - S είναι τόσο C που V
        - S V τόσο M , ώστε V
      notes: degree-result-with(τόσο_…_που)
    growing-together:
      name: Δύο πράγματα που αλλάζουν μαζί
      shape: όσο πιο … V , τόσο πιο … V
      notes: the-more-with(όσο,τόσο) comparison-first
  sentences:
    degree-and-result.1:
      say: S η=DEFINITE σούπα=soup | V ήταν=be+PAST | C τόσο=so-degree αλμυρή=salty | L2 που=that-clause:που@degree-result-with(τόσο_…_που) | S2 κανείς=nobody | X2 δεν=not | V2 μπορούσε=can+IMPERFECT | V2b να=SUBJUNCTIVE τη=it+FEMININE φάει=eat .
      also: (S V C / (V C) S) L2 (S2 X2 V2 V2b / X2 V2 (S2 V2b))
      not: τόσο > τόση @word-never-changes(τόσο) / έτσι / όσο @degree-result-with(τόσο_…_που)
    degree-and-result.2:
      say: S η=DEFINITE ομίχλη=fog | V ήταν=be+PAST | C τόσο=so-degree πυκνή=dense | L2 που=that-clause:που@degree-result-with(τόσο_…_που) | X2 δεν=not | V2 βλέπαμε=see+we+IMPERFECT | O2 τη=DEFINITE γέφυρα=bridge .
      also: (V C) S L2 X2 V2 O2
      not: που > όσο / από / να @degree-result-with(τόσο_…_που)
    degree-and-result.3:
      say: V μίλησε=speak+she+AORIST | M με=with τόση=so-degree@word-agrees-with(τόση,αυτοπεποίθηση) αυτοπεποίθηση=confidence>confidently , | L2 ώστε=that-clause:ώστε@degree-result-with(ώστε) | S2 οι=DEFINITE επενδυτές=investor | V2 πίστεψαν=believe+AORIST | O2 κάθε=every λέξη=word .
      also:
        - (V M) , L2 (S2 V2) O2
        - (V M) , L2 V2 O2 S2
    degree-and-result.4:
      say: V ήταν=be+PAST | C [ μια=INDEFINITE ] τόσο=so-degree>such εξαντλητική=exhausting μέρα=day | L2 που=that-clause:που@degree-result-with(τόσο_…_που) | V2 αποκοιμήθηκα=fall-asleep+i+AORIST | T2 στο=at+DEFINITE δείπνο=dinner .
      also:
        - V C L2 T2 V2
        - ήταν μια μέρα τόσο εξαντλητική που αποκοιμήθηκα στο δείπνο
        - C V L2 V2 T2
      not: τόσο > τόση @word-never-changes(τόσο) / έτσι / όσο @degree-result-with(τόσο_…_που)
    degree-and-result.5:
      say: V υπήρχαν=exist+PAST | S@existing-thing-after-verb τόσο=so-degree πολλοί=many υποψήφιοι=candidate , | L2 ώστε=that-clause:ώστε@degree-result-with(ώστε) | S2 οι=DEFINITE συνεντεύξεις=job-interview | V2 κράτησαν=last-verb:κρατάω+AORIST | T2 όλη=all την=DEFINITE εβδομάδα=week .
      also:
        - (V S) , L2 (S2 V2-T2)
        - (V S) , L2 V2 S2 T2
    growing-together.1:
      say: M2@comparison-first όσο=as:όσο@the-more-with(όσο,τόσο) [ περισσότερο=more ] | V2 εξασκούμαι=practice-verb+i , | M@comparison-first με=with τόσο=so-degree μεγαλύτερη=big+COMPARATIVE>more αυτοπεποίθηση=confidence>confidently | V@verb-after-focus μιλάω=speak+i .
      also:
        - όσο περισσότερο εξασκούμαι, τόσο με μεγαλύτερη αυτοπεποίθηση μιλάω
        - όσο περισσότερο εξασκούμαι, τόσο μιλάω με μεγαλύτερη αυτοπεποίθηση
        - μιλάω με μεγαλύτερη αυτοπεποίθηση όσο περισσότερο εξασκούμαι
        - όσο περισσότερο εξασκούμαι, μιλάω με μεγαλύτερη αυτοπεποίθηση
        - όσο περισσότερο εξασκούμαι, μιλάω με τόσο μεγαλύτερη αυτοπεποίθηση
        - όσο εξασκούμαι περισσότερο, με τόσο μεγαλύτερη αυτοπεποίθηση μιλάω
        - όσο εξασκούμαι περισσότερο, τόσο μιλάω με μεγαλύτερη αυτοπεποίθηση
      not: όσο > το / πόσο / ότι @the-more-with(όσο,τόσο)
    growing-together.2:
      say: C2@comparison-first όσο=as:όσο@the-more-with(όσο,τόσο) μεγαλύτερο=big+COMPARATIVE | V2 [ είναι=be ] | S2 το=DEFINITE δάνειο=loan , | C@comparison-first τόσο=so-degree υψηλότερες=high+COMPARATIVE | V [ είναι=be ] | S οι=DEFINITE μηνιαίες=monthly δόσεις=payment:η_δόση .
      also: S V C C2 V2 S2
      not: τόσο > έτσι / πόσο @the-more-with(όσο,τόσο) / τόσες @word-never-changes(τόσο)
    growing-together.3:
      say: M2@comparison-first όσο=as:όσο@the-more-with(όσο,τόσο) [ περισσότερο=more ] | V2 τρίβετε=rub+you | O2 τα=DEFINITE μάτια=eye [ σας=your ] , | M@comparison-first τόσο=so-degree περισσότερο=more | V@verb-after-focus θα=FUTURE σας=you+POLITE τρώνε=eat+they>itch+they .
      also:
        - V M M2 V2 O2
        - όσο τρίβετε περισσότερο τα μάτια σας, τόσο περισσότερο θα σας τρώνε
        - όσο περισσότερο τρίβετε τα μάτια σας, τόσο θα σας τρώνε περισσότερο
        - όσο περισσότερο τρίβετε τα μάτια σας, τόσο θα σας τρώνε
    growing-together.4:
      say: O2@comparison-first όσο=as:όσο@the-more-with(όσο,τόσο) λιγότερο=less πλαστικό=plastic | V2 χρησιμοποιούμε=use+we , | M@comparison-first τόσο=so-degree λιγότερο=less | V βλάπτουμε=harm-verb+we | O το=DEFINITE περιβάλλον=environment .
      also:
        - V (M O) O2 V2
        - όσο χρησιμοποιούμε λιγότερο πλαστικό, τόσο λιγότερο βλάπτουμε το περιβάλλον
        - όσο λιγότερο χρησιμοποιούμε πλαστικό, τόσο λιγότερο βλάπτουμε το περιβάλλον
      not: τόσο > πόσο / από / ότι @the-more-with(όσο,τόσο)
    growing-together.5:
      say: T2@comparison-first όσο=as:όσο@the-more-with(όσο,τόσο) [ περισσότερο=more>long-time ] | V2 διαρκούσε=last-verb+IMPERFECT | S2 η=DEFINITE ξηρασία=drought , | C@comparison-first τόσο=so-degree πιο=more:πιο ακριβό=expensive | V γινόταν=become+IMPERFECT | S το=DEFINITE σιτάρι=wheat .
      also:
        - S V C T2 V2 S2
        - όσο περισσότερο διαρκούσε η ξηρασία, τόσο το σιτάρι γινόταν πιο ακριβό
        - όσο περισσότερο διαρκούσε η ξηρασία, το σιτάρι γινόταν πιο ακριβό
        - το σιτάρι γινόταν πιο ακριβό όσο περισσότερο διαρκούσε η ξηρασία
        - T2 V2 S2 , S V C
    story.1:
      say: S η=DEFINITE γάτα=cat του=DEFINITE+GENITIVE κυρίου_Σίλβα=mr-silva | V ανεβαίνει=climb | P τόσο=so-degree ψηλά=high-adv σε=in ένα=INDEFINITE πεύκο=pine-tree | L2 που=that-clause:που | S2 κανείς=nobody | X2 δεν=not | V2 μπορεί=can | V2b να=SUBJUNCTIVE τη=it+FEMININE φτάσει=reach .
    story.2:
      say: M2@comparison-first όσο=as:όσο πιο=more:πιο δυνατά=loudly | V2 φωνάζουν=shout | S2 οι=DEFINITE γείτονες=neighbor , | P@comparison-first τόσο=so-degree πιο=more:πιο μακριά=far | V@verb-after-focus σέρνεται=crawl+it | Pb πάνω=on>along στο=at+DEFINITE κλαδί=branch .
    story.3:
      say: S ο=DEFINITE Λέο=leo | V σκαρφαλώνει=climb:σκαρφαλώνω | P στο=to+DEFINITE δέντρο=tree , | L2 αλλά=but | V2 τρομάζει=scared:τρομάζω+become | M2 τόσο=so-degree | L3 που=that-clause:που | X3 δεν=not | V3 μπορεί=can+he | V3b να=SUBJUNCTIVE κουνηθεί=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S η=DEFINITE γάτα=cat | V χασμουριέται=yawn , | V2 περνάει=pass>step-verb | P2 από_πάνω=over του=he+GENITIVE | L3 και=and | V3 κατεβαίνει=descend | M3 για=for το=DEFINITE βραδινό=dinner:το_βραδινό της=her .
      clauses: 2=main 3=main
    story.5:
      say: S ο=DEFINITE κύριος_Σίλβα=mr-silva | V φέρνει=bring | O μια=INDEFINITE σκάλα=ladder | L2 και=and | V2 υπόσχεται=promise | V2b να=SUBJUNCTIVE μην=not:μην το=it πει=tell | R2 σε=to κανέναν=any:κανένας δημοσιογράφο=journalist .
      clauses: 2=main
  questions:
    - Γιατί μένει ακίνητος ο Λέο; | Φοβάται. | Έχει τραυματιστεί. | Πιάστηκε το παλτό του.
    - Ποιος χρειάζεται τελικά τη σκάλα; | Ο Λέο. | Η γάτα. | Το παιδί ενός γείτονα.

in-what-order:
  title: Με ποια σειρά
  patterns:
    earlier-past:
      name: Τι είχε γίνει νωρίτερα
      shape: όταν V , S είχε ήδη V+ει
      notes: earlier-past-with(είχε) one-verb-changes
      forms:
        - κλείνω → είχα κλείσει
        - εξαφανίζομαι → είχα εξαφανιστεί
    time-limits:
      name: Λέμε πότε αρχίζει ή τελειώνει κάτι
      shape:
        - θα V μόλις V S
        - V μέχρι να V
      notes: as-soon-as-with(μόλις) until-with(μέχρι_να) subjunctive-for-future(μόλις)
  sentences:
    earlier-past.1:
      say: L2 όταν=when-link | V2 έφτασα=reach+i+AORIST | P2 στην=at+DEFINITE πρεσβεία=embassy , | V είχε=PAST_PERFECT+it@earlier-past-with(είχε) | T [ ήδη=already ] | Vb κλείσει=close .
      also:
        - L2 V2 P2 , (V-Vb T) / V (T Vb) L2 V2 P2
        - T V Vb L2 V2 P2
      not: είχε > έχει @tense-matches-time / ήταν / είναι @auxiliary-forms-tense(είχα,PAST_PERFECT)
    earlier-past.2:
      say: S η=DEFINITE Μία=mia | V συνειδητοποίησε=realize+AORIST | L2 ότι=that-clause | V2 είχε=PAST_PERFECT+she@earlier-past-with(είχε) παρανοήσει=misunderstand | O2 την=DEFINITE ερώτηση=question του=DEFINITE πελάτη=client+GENITIVE .
      clauses: 2=O
      also: V S L2 V2 O2
    earlier-past.3:
      say: L2 όταν=when-link | V2 έφτασε=arrive+AORIST | S2 ο=DEFINITE υδραυλικός=plumber , | V είχαμε=PAST_PERFECT+we@earlier-past-with(είχαμε) | T [ ήδη=already ] | Vb φτιάξει=fix | O τη=DEFINITE διαρροή=leak-noun .
      also:
        - L2 (V2 S2) , (V (T Vb) / T V Vb) O / V (T Vb) O L2 (V2 S2)
        - L2 (V2 S2) , V Vb O T / T V Vb O L2 (V2 S2)
      not: φτιάξει > φτιάξουμε / φτιάχνουμε / φτιάξω @one-verb-changes
    earlier-past.4:
      say: V είχες=PAST_PERFECT+you@earlier-past-with(είχες) | Vb χρησιμοποιήσει=use | T ποτέ=ever | O μικροσκόπιο=microscope | L2 πριν=before | V2 αρχίσεις=start+you | V2b να=SUBJUNCTIVE σπουδάζεις=study | O2 βιολογία=biology ;
      also:
        - V (T Vb-O) L2 V2 V2b O2 / L2 V2 V2b O2 , V (Vb T) O
        - L2 V2 V2b O2 , V Vb O T
    earlier-past.5:
      say: S οι=DEFINITE επιβάτες=passenger | V ήταν=be+PAST | C έξαλλοι=furious | L2 επειδή=because | S2 τα=DEFINITE πράγματά=belongings τους=their | V2 είχαν=PAST_PERFECT@earlier-past-with(είχαν) εξαφανιστεί=vanish .
      also:
        - (S V-C) L2 (S2 V2) / L2 (S2 V2) , S V C
        - C V S L2 (S2 V2) / S , L2 (S2 V2) , V C
      not: είχαν εξαφανιστεί > είχαν εξαφανιστούν @one-verb-changes / είχε εξαφανιστεί @verb-agrees / ήταν εξαφανιστεί @auxiliary-forms-tense(είχα,PAST_PERFECT)
    time-limits.1:
      say: V θα=FUTURE σου=you+GENITIVE τηλεφωνήσω=call+i | L2 μόλις=as-soon-as@as-soon-as-with(μόλις) | V2 τελειώσει=end-verb+SUBJUNCTIVE | S2 το=DEFINITE σεμινάριο=seminar .
      also: V L2 S2 V2 / L2 (V2 S2) , V
      not: τελειώσει > τελείωσε / τελειώνοντας @subjunctive-for-future(μόλις) / να τελειώσει @word-not-needed(να)
    time-limits.2:
      say: V ανακάτεψε=stir+IMPERATIVE | M απαλά=gently | O το=DEFINITE μείγμα=mixture | L2 μέχρι=until@until-with(μέχρι_να) | V2 να=SUBJUNCTIVE γίνει=become+it | C2 λείο=smooth .
      also: V O M L2 V2 C2 / L2 V2 C2 , V (M O) / V M L2 (O V2 C2 / V2 (O C2))
      not: να γίνει > γίνει @word-needed(να) / θα γίνει / ότι γίνει @until-with(μέχρι_να)
    time-limits.3:
      say: L2 μόλις=as-soon-as@as-soon-as-with(μόλις) | V2 εμφανίστηκε=appear+AORIST | S2 η=DEFINITE μαέστρος=conductor , | S το=DEFINITE κοινό=audience | V άρχισε=begin+AORIST | Vb να=SUBJUNCTIVE χειροκροτεί=clap .
      also:
        - L2 (V2 S2) , (S V) Vb / S V Vb L2 (V2 S2)
        - S , L2 (V2 S2) , V Vb / L2 (V2 S2) , V Vb S / V (S Vb) L2 V2 S2
    time-limits.4:
      say: X δεν=not | V μπορούμε=can+we | Vb να=SUBJUNCTIVE αρχίσουμε=start | O το=DEFINITE έργο=project | L2 μέχρι=until@until-with(μέχρι_να) | V2 να=SUBJUNCTIVE λάβουμε=receive+we | O2 την=DEFINITE πληρωμή=payment .
      also: L2 V2 O2 , X V Vb O
      not: λάβουμε > λάβαμε / λαμβάνοντας / λαμβάναμε @verb-form-after(μέχρι_να,SUBJUNCTIVE)
    time-limits.5:
      say: S οι=DEFINITE πεζοί=pedestrian | V περίμεναν=wait+PAST | M υπομονετικά=patiently | L2 [ μέχρι=until@until-with(μέχρι_να) ] | V2 να=SUBJUNCTIVE γίνει=become | C2 πράσινο=green | S2 το=DEFINITE φανάρι=traffic-light .
      also:
        - S (V M) L2 (S2 V2 C2 / V2 (S2 C2))
        - V (S M) L2 V2 (S2 C2)
    story.1:
      say: S η=DEFINITE Νίνα=nina | V δούλευε=work+IMPERFECT | O την=DEFINITE πτυχιακή=thesis της=her , | L2 ώσπου=until:ώσπου | T2 τα=DEFINITE ξημερώματα=dawn | S2 το=DEFINITE λάπτοπ=laptop της=her | V2 χάλασε=break-down+AORIST | M2 ξαφνικά=suddenly .
    story.2:
      say: X δεν=not | V είχε=PAST_PERFECT+she κρατήσει=keep>make | T ποτέ=never | O αντίγραφο_ασφαλείας=backup , | L2 οπότε=so | V2 τηλεφώνησε=call+she+AORIST | R2 στον=to+DEFINITE Τομ=tom | M2 κλαίγοντας=cry+CONVERB>tear .
      clauses: 2=main
    story.3:
      say: L2 μόλις=as-soon-as | S2 εκείνος=that>he | V2 άκουσε=hear+AORIST | O2 τα=DEFINITE νέα=news , | R της=she+GENITIVE | V έφερε=bring+he+AORIST | O ένα=INDEFINITE τυπωμένο=print+PARTICIPLE αντίγραφο=copy .
    story.4:
      say: V είχε=PAST_PERFECT+she ξεχάσει=forget | L2 ότι=that-clause | T2 την=DEFINITE Κυριακή=sunday | R2 τού=he+GENITIVE | V2 είχε=PAST_PERFECT+she στείλει=send | O2 ένα=INDEFINITE προσχέδιο=draft .
      clauses: 2=O
    story.5:
      say: X δεν=not | V κατάλαβα=understand+i+AORIST | O τίποτα=nothing , | L2 αλλά=but | O2 το=it | V2 δείχνω=show+i | M2 με_καμάρι=proudly:με_καμάρι | R2 σε=to κάθε=every πελάτη=customer !
      clauses: 2=main
  questions:
    - Τι είχε ξεχάσει η Νίνα; | Ότι ο Τομ είχε ένα προσχέδιο. | Τον κωδικό της. | Την ημερομηνία των εξετάσεών της.
    - Τι κάνει ο Τομ με την πτυχιακή; | Τη δείχνει στους πελάτες. | Διορθώνει τα λάθη της. | Γράφει πάνω της συνταγές.

making-a-case:
  title: Επιχειρήματα
  patterns:
    adding-a-point:
      name: Προσθέτουμε ένα ισχυρότερο επιχείρημα
      shape:
        - S V όχι μόνο … αλλά και …
        - όχι μόνο V O , αλλά V και O
      notes: not-only-with(όχι_μόνο,αλλά_και)
    one-or-none:
      name: Ένα από τα δύο ή κανένα
      shape:
        - V είτε … είτε …
        - δεν V ούτε … ούτε …
      notes: either-or-with(είτε) neither-nor-with(ούτε)
  sentences:
    adding-a-point.1:
      say: S αυτό=this το=DEFINITE διαμέρισμα=apartment | V είναι=be | C όχι=not:όχι@not-only-with(όχι_μόνο,αλλά_και) μόνο=only άνετο=comfortable>cozy | Cb αλλά=but και=and>also οικονομικό=affordable .
      also:
        - S C V , Cb
        - το διαμέρισμα αυτό είναι όχι μόνο άνετο αλλά και οικονομικό
        - αυτό το διαμέρισμα όχι μόνο είναι άνετο, αλλά και οικονομικό
        - αυτό το διαμέρισμα είναι όχι μόνο οικονομικό αλλά και άνετο
        - αυτό το διαμέρισμα όχι μόνο άνετο είναι, αλλά και οικονομικό
        - το διαμέρισμα αυτό όχι μόνο είναι άνετο, αλλά και οικονομικό
      not: όχι μόνο > ούτε μόνο / μη μόνο / μόνο όχι @fixed-expression(όχι_μόνο)
    adding-a-point.2:
      say: S η=DEFINITE ηλιακή=solar ενέργεια=energy | V είναι=be | C όχι=not:όχι@not-only-with(όχι_μόνο,αλλά_και) μόνο=only καθαρότερη=clean+COMPARATIVE | Cb αλλά=but και=and>also φτηνότερη=cheap+COMPARATIVE | M από=than τον=DEFINITE άνθρακα=coal .
      also:
        - S V C M Cb
        - η ηλιακή ενέργεια όχι μόνο είναι καθαρότερη, αλλά και φτηνότερη από τον άνθρακα
        - η ηλιακή ενέργεια είναι όχι μόνο φτηνότερη αλλά και καθαρότερη από τον άνθρακα
        - η ηλιακή ενέργεια όχι μόνο είναι καθαρότερη από τον άνθρακα, αλλά και φτηνότερη
      not: αλλά και > και αλλά / ούτε και / παρά και @not-only-with(όχι_μόνο,αλλά_και)
    adding-a-point.3:
      say: L@linker-first όχι=not:όχι@not-only-with(όχι_μόνο,αλλά_και) μόνο=only | V εντοπίσατε=identify+you+AORIST | O το=DEFINITE πρόβλημα=problem , | L2 αλλά=but | V2 βρήκατε=find+you+AORIST | X2@particle-before-focus(και) και=and>also | O2 λύση=solution .
      clauses: 2=main
      also:
        - L V O , L2 X2 (V2 O2)
        - L V O , L2 V2 O2 ~X2
        - L V O , V2 X2 O2 ~L2
    adding-a-point.4:
      say: S τα=DEFINITE εμβόλια=vaccine | V προστατεύουν=protect | O όχι=not:όχι@not-only-with(όχι_μόνο,αλλά_και) μόνο=only τα=DEFINITE παιδιά=child μας=our | Ob αλλά=but [ και=and>also ] ολόκληρη=whole την=DEFINITE κοινότητα=community .
      also:
        - τα εμβόλια όχι μόνο προστατεύουν τα παιδιά μας, αλλά και ολόκληρη την κοινότητα
        - τα εμβόλια προστατεύουν όχι μόνο τα παιδιά μας αλλά και την κοινότητα ολόκληρη
    adding-a-point.5:
      say: X δεν=not | V είναι=be+she | C μόνο=only@not-only-with(δεν_…_μόνο,αλλά_και) συνάδελφός=colleague μου=my | Cb αλλά=but και=and>also η=DEFINITE πιο=more:πιο στενή=close-adj μου=my φίλη=friend:η_φίλη .
      also:
        - δεν είναι μόνο συνάδελφός μου αλλά και η πιο στενή φίλη μου
        - δεν είναι μόνο συνάδελφός μου αλλά η πιο στενή μου φίλη
        - δεν είναι μόνο συνάδελφός μου αλλά η πιο στενή φίλη μου
      not: μόνο > μόνη / μόνος / μόνα @word-never-changes(μόνο)
    one-or-none.1:
      say: V μπορούμε=can+we | L2 είτε=either@either-or-with(είτε) | V2 να=SUBJUNCTIVE αναβάλουμε=postpone | O2 το=DEFINITE συνέδριο=conference | L3 είτε=either>or | V3 να=SUBJUNCTIVE το=it κάνουμε=do>hold-event | M3 διαδικτυακά=online .
      clauses: 2=O 3=beside-2
      also:
        - L2 V V2 O2 L3 V3 M3
        - μπορούμε είτε να κάνουμε το συνέδριο διαδικτυακά είτε να το αναβάλουμε
        - V V2 O2 L3 V3 M3 ~L2
    one-or-none.2:
      say: X δεν=not | V έχω=have+i | O ούτε=neither@neither-nor-with(ούτε) χρόνο=time | Ob ούτε=nor ενέργεια=energy | M για=for καβγά=argument-quarrel .
      also:
        - M X V O Ob / O Ob X V M
        - O V Ob M / O Ob V M ~X
        - δεν έχω ούτε ενέργεια ούτε χρόνο για καβγά
        - δεν έχω χρόνο ούτε ενέργεια για καβγά
        - X V O M Ob / O X V M Ob
      not: δεν έχω > έχω @negative-concord(ούτε) / μην έχω / όχι έχω @negation-with(δεν)
    one-or-none.3:
      say: V μπορείτε=can+you+POLITE | Vb να=SUBJUNCTIVE υποβάλετε=submit | O την=DEFINITE αίτησή=application σας=your | M είτε=either@either-or-with(είτε) διαδικτυακά=online | Mb είτε=either>or αυτοπροσώπως=in-person .
      also:
        - V Vb O Mb M / V Vb (M Mb) O
        - V (M Mb) Vb O
        - μπορείτε να υποβάλετε την αίτησή σας διαδικτυακά είτε αυτοπροσώπως
      not: είτε αυτοπροσώπως > ούτε αυτοπροσώπως / αλλά αυτοπροσώπως / παρά αυτοπροσώπως @fixed-expression(είτε_…_είτε)
    one-or-none.4:
      say: S ούτε=neither@neither-nor-with(ούτε) ο=DEFINITE πωλητής=seller | Sb ούτε=nor ο=DEFINITE κατασκευαστής=manufacturer | V απάντησαν=answer+AORIST | O στο=to+DEFINITE παράπονό=complaint μου=my .
      also: Sb S V O / O (S Sb) V
      not: ούτε ο κατασκευαστής > είτε ο κατασκευαστής / ή ο κατασκευαστής / όχι ο κατασκευαστής @fixed-expression(ούτε_…_ούτε)
    one-or-none.5:
      say: L@linker-first ή=or>either@either-or-with(ή_…_ή) | S αυτό=this το=DEFINITE θερμόμετρο=thermometer | V είναι=be | C χαλασμένο=faulty:χαλασμένος | L2 ή=or | V2 έχεις=have+you | O2 υψηλό=high πυρετό=fever .
      clauses: 2=main
      also:
        - L V C S L2 V2 O2 / L V2 O2 L2 (S V-C)
        - ή το θερμόμετρο αυτό είναι χαλασμένο ή έχεις υψηλό πυρετό
        - (S V-C) L2 V2 O2 ~L
        - ή είναι χαλασμένο το θερμόμετρο αυτό ή έχεις υψηλό πυρετό
        - ή έχεις υψηλό πυρετό ή το θερμόμετρο αυτό είναι χαλασμένο
    story.1:
      say: S το=DEFINITE καινούριο=new γλυκό=dessert του=DEFINITE+GENITIVE Τομ=tom | V περιέχει=contain | O όχι=not:όχι μόνο=only ροδάκινα=peach | Ob αλλά=but και=and>also ελιές=olive .
    story.2:
      say: S ούτε=neither η=DEFINITE Μία=mia | Sb ούτε=nor ο=DEFINITE Λέο=leo | V μπορούν=can | Vb να=SUBJUNCTIVE φάνε=eat | O πάνω=up>more από=than μία=one κουταλιά=spoonful .
    story.3:
      say: X ειλικρινά=frankly , | V πρέπει=must | L2 ή=or>either | V2 να=SUBJUNCTIVE αλλάξεις=change+you | O2 τη=DEFINITE συνταγή=recipe | L3 ή=or | V3 να=SUBJUNCTIVE βρεις=find+you | O3 πιο=more:πιο γενναίους=brave φίλους=friend .
      clauses: 2=S 3=beside-2
    story.4:
      say: M ελαφρώς=slightly θιγμένος=offended , | S ο=DEFINITE Τομ=tom | V προσθέτει=add | O λίγο=a-little>some ξίδι=vinegar | L2 και=and | V2 σερβίρει=serve | O2 το=DEFINITE γλυκό=dessert | C2 ως=as σαλάτα=salad .
      clauses: 2=main
    story.5:
      say: S οι=DEFINITE φίλοι=friend του=his | V τρώνε=eat | O τα_πάντα=everything:τα_πάντα | L2 και=and | O2 τον=he+ACCUSATIVE | V2 αποκαλούν=call-name | C2 ιδιοφυΐα=genius .
      clauses: 2=main
  questions:
    - Τι προσθέτει ο Τομ στο πιάτο; | Ξίδι. | Μέλι. | Κρέμα γάλακτος.
    - Πώς φαίνεται η σαλάτα στη Μία και στον Λέο; | Υπέροχη. | Πολύ ξινή. | Πολύ γλυκιά.

adding-detail:
  title: Λεπτομέρειες
  patterns:
    owner-or-place:
      name: Περιγράφουμε με βάση τον κάτοχο ή τον τόπο
      shape:
        - … του οποίου S V
        - … όπου V O
      notes: whose-with(του_οποίου) relative-word-form where-clause-with(όπου)
      forms: του οποίου, της οποίας, των οποίων
    extra-information:
      name: Προσθέτουμε μια παρενθετική πληροφορία
      shape: S , ο οποίος V … , V O
      notes: extra-information relative-word-form
      forms: ο οποίος, η οποία, το οποίο
  sentences:
    owner-or-place.1:
      say: V έχω=have+i | O μια=INDEFINITE συνάδελφο=colleague | L2 της_οποίας=whose-link+FEMININE@whose-with(της_οποίας) | S2 η=DEFINITE κόρη=daughter | V2 παίζει=play-music | O2 τσέλο=cello .
      clauses: 2=in-O
      also: V O S2 L2 V2 O2
      not: της_οποίας > του_οποίου / η_οποία / των_οποίων @relative-word-form
    owner-or-place.2:
      say: S αυτό=this | V είναι=be | C το=DEFINITE εξοχικό=cottage | P2 όπου=where-link@where-clause-with(όπου) | V2 περάσαμε=spend-time+we+AORIST | O2 το=DEFINITE πρώτο=first μας=our καλοκαίρι=summer | M2 μαζί=together .
      clauses: 2=in-C
      also:
        - S V C P2 V2 M2 O2
        - αυτό είναι το εξοχικό όπου περάσαμε το πρώτο καλοκαίρι μας μαζί
        - αυτό είναι το εξοχικό όπου περάσαμε μαζί το πρώτο καλοκαίρι μας
        - C P2 V2 (O2 M2) V S
      not: όπου > πού @word-for-this-sense(όπου,πού) / ότι / οποίο @where-clause-with(όπου)
    owner-or-place.3:
      say: S οι=DEFINITE επιβάτες=passenger | L2 των_οποίων=whose-link+PLURAL@whose-with(των_οποίων) | S2 οι=DEFINITE πτήσεις=flight | V2 ακυρώθηκαν=cancel+PASSIVE | V θα=FUTURE λάβουν=receive | O αποζημίωση=compensation .
      clauses: 2=in-S
      also: S (S2 L2-V2) V O / (V O) S (L2 S2) V2
      not: των_οποίων > οι_οποίοι / του_οποίου / τις_οποίες @relative-word-form
    owner-or-place.4:
      say: V ξέρετε=know+you+POLITE | O [ κάποιο=some:κάποιος ] μέρος=place | P2 όπου=where-link@where-clause-with(όπου) | V2 μπορώ=can+i | V2b να=SUBJUNCTIVE νοικιάσω=rent-verb | O2 μηχανάκι=scooter ;
      clauses: 2=in-O
      also: ξέρετε κάποιο μέρος να νοικιάσω μηχανάκι
    owner-or-place.5:
      say: S ο=DEFINITE Λέο=leo | V πήρε_συνέντευξη=interview-verb+AORIST | O από=from [ έναν=INDEFINITE ] συγγραφέα=author | L2 του_οποίου=whose-link@whose-with(του_οποίου) | S2 το=DEFINITE πρώτο=first μυθιστόρημα=novel | V2 έγινε=become+AORIST | C2 μπεστ_σέλερ=bestseller .
      clauses: 2=in-O
      also:
        - S V O S2 L2 V2 C2
        - V S O (L2 S2) V2 C2
    extra-information.1:
      say: S ο=DEFINITE γείτονάς=neighbor μου=my , | S2 [ ο_οποίος=RELATIVE@extra-information | V2 είναι=be ] | C2 συνταξιούχος=retired μηχανικός=engineer , | V επισκεύασε=repair+AORIST | O το=DEFINITE τηλεσκόπιό=telescope μου=my .
      clauses: 2=in-S
      also:
        - (V O) S , S2 V2 C2
        - ο γείτονάς μου, ο οποίος είναι μηχανικός συνταξιούχος, επισκεύασε το τηλεσκόπιό μου
      not: ο_οποίος > τον_οποίο / η_οποία / το_οποίο @relative-word-form
    extra-information.2:
      say: S ο=DEFINITE παλιός=old μύλος=mill , | S2 που=RELATIVE@extra-information | V2 ήταν=be+PAST | C2 άδειος=empty | T2 [ για=for-duration ] δεκαετίες=decade , | V είναι=be | T τώρα=now | C μουσείο=museum .
      clauses: 2=in-S
      also: S , S2 (T2 V2 C2 / V2 (T2 C2)) , (T V C / V (T C))
    extra-information.3:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak , | S2 η_οποία=RELATIVE@extra-information | T2 σπάνια=seldom | V2 επαινεί=praise | O2 [ κάποιον=someone>anyone ] , | V αποκάλεσε=call-name+AORIST | O το=DEFINITE σκίτσο=sketch μου=my | C αριστούργημα=masterpiece .
      clauses: 2=in-S
      also: S , S2 (T2 V2) O2 , V (O C)
      not: η_οποία > την_οποία / ο_οποίος / της_οποίας @relative-word-form
    extra-information.4:
      say: S αυτό=this το=DEFINITE ύφασμα=fabric , | O2 το_οποίο=RELATIVE@extra-information | V2 αγόρασα=buy+i+AORIST | P2 στην=in+DEFINITE Ινδία=india , | V βάφτηκε=dye+PASSIVE | M στο=in+DEFINITE>by χέρι=hand .
      clauses: 2=in-S
      also:
        - το ύφασμα αυτό, το οποίο αγόρασα στην Ινδία, βάφτηκε στο χέρι
        - S , O2 V2 P2 , M V
      not: το_οποίο > την_οποία / τα_οποία / τον_οποίο @relative-word-form
    extra-information.5:
      say: S ο=DEFINITE Λέο=leo | V επιστρέφει=return | T συχνά=often | P στο=to+DEFINITE Κάιρο=cairo , | P2 όπου=where-link@extra-information | T2 κάποτε=once-formerly | V2 σπούδασε=study+he+AORIST | O2 δημοσιογραφία=journalism .
      clauses: 2=in-P
      also:
        - (S V T) P , P2 (T2 V2 O2 / V2 (T2 O2))
        - S V P T , P2 (T2 V2) O2
    story.1:
      say: S η=DEFINITE Μία=mia , | S2 που=RELATIVE | V2 λατρεύει=adore | O2 τα=DEFINITE παλιά=old βιβλία=book , | V βρίσκει=find | P στην=at+DEFINITE αγορά=market | O μια=INDEFINITE φωτογραφία=photo | Pb μέσα_σε=in ένα=one από=from αυτά=they .
      clauses: 2=in-S
    story.2:
      say: V δείχνει=show+it | O μια=INDEFINITE νέα=young γυναίκα=woman | P στη=at+DEFINITE βεράντα=porch του=DEFINITE σπιτιού=house+GENITIVE | P2 όπου=where-link | V2 μένει=live | S2 ο=DEFINITE κύριος_Σίλβα=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S η=DEFINITE Μία=mia | V φέρνει=bring | O τη=DEFINITE φωτογραφία=photo | R στον=to+DEFINITE κύριο_Σίλβα=mr-silva , | S2 ο_οποίος=RELATIVE | O2 την=it+FEMININE | V2 κοιτάζει=look>gaze | M2 σιωπηλά=silently>silence .
      clauses: 2=in-R
    story.4:
      say: S αυτή=this | V είναι=be | C η=DEFINITE γυναίκα=woman>wife μου=my , | L2 της_οποίας=whose-link | O2 το=DEFINITE αγαπημένο=favorite βιβλίο=book | V2 δάνεισα=lend+i+AORIST | R2 σε=to κάποιον=someone | T2 πριν_από=ago σαράντα=forty χρόνια=year .
      clauses: 2=in-C
    story.5:
      say: T το=DEFINITE επόμενο=next πρωί=morning | V βρίσκει=find+he | O εκείνο=that το=DEFINITE βιβλίο=book | P στη=at+DEFINITE βεράντα=porch του=his , | M με=with ένα=INDEFINITE σημείωμα=note από=from τη=DEFINITE Μία=mia .
  questions:
    - Τι είχε γίνει με το βιβλίο; | Το είχε δανείσει ο κύριος Σίλβα. | Το είχε πουλήσει η γυναίκα του. | Το είχε πάρει ένας κλέφτης.
    - Τι βρίσκει ο κύριος Σίλβα το επόμενο πρωί; | Το αγαπημένο βιβλίο της γυναίκας του. | Άλλη μία φωτογραφία. | Ένα παλιό γράμμα.

decisions:
  title: Αποφάσεις
  patterns:
    action-left-out:
      name: Αντικαθιστούμε ή παραλείπουμε μια πράξη
      shape:
        - αντί να V … , V O
        - V O χωρίς να V
      notes: instead-with(αντί_να) without-doing-with(χωρίς_να)
    preferring-an-action:
      name: Προτιμάμε μια πράξη από μια άλλη
      shape: προτιμώ να V παρά να V
      notes: preference-with(προτιμώ_να) than-with(παρά)
  sentences:
    action-left-out.1:
      say: L2 αντί=instead-of@instead-with(αντί_να) | V2 να=SUBJUNCTIVE αγοράσω=buy+i | O2 καινούριο=new λάπτοπ=laptop , | V επισκεύασα=repair+i+AORIST | O το=DEFINITE παλιό=old .
      also:
        - V O L2 V2 O2
        - επισκεύασα το παλιό λάπτοπ αντί να αγοράσω καινούριο
        - αντί να αγοράσω καινούριο, επισκεύασα το παλιό λάπτοπ
        - αντί να αγοράσω λάπτοπ καινούριο, επισκεύασα το παλιό
      not: να αγοράσω > αγοράζοντας / αγόρασα @instead-with(αντί_να) / αγοράσω @word-needed(να)
    action-left-out.2:
      say: V υπέγραψε=sign+he+AORIST | O το=DEFINITE μισθωτήριο=lease | L2 χωρίς=without@without-doing-with(χωρίς_να) | V2 να=SUBJUNCTIVE συμβουλευτεί=consult | O2 δικηγόρο=lawyer .
      also:
        - L2 V2 O2 , V O
        - V , L2 V2 O2 , O
      not: να συμβουλευτεί > συμβουλευτεί @word-needed(να) / συμβουλεύτηκε / ότι συμβουλεύτηκε @without-doing-with(χωρίς_να)
    action-left-out.3:
      say: V [ θα=CONDITIONAL ] έπρεπε=should | Vb να=SUBJUNCTIVE συνεργαζόμαστε=cooperate+we | L2 αντί=instead-of@instead-with(αντί_να) | V2 να=SUBJUNCTIVE κατηγορούμε=blame+we | O2 ο_ένας_τον_άλλον=each-other .
      also: L2 V2 O2 , V Vb / V , L2 V2 O2 , Vb
    action-left-out.4:
      say: V μπορείς=can+you | Vb να=SUBJUNCTIVE καταλάβεις=understand | O αυτή=this την=DEFINITE ταινία=movie | L2 χωρίς=without@without-doing-with(χωρίς_να) | V2 να=SUBJUNCTIVE διαβάζεις=read+you | O2 [ τους=DEFINITE ] υπότιτλους=subtitle ;
      also:
        - L2 V2 O2 , V Vb O / V , L2 V2 O2 , Vb O
        - μπορείς να καταλάβεις την ταινία αυτή χωρίς να διαβάζεις τους υπότιτλους
      not: να διαβάζεις > διαβάζοντας / ότι διαβάζεις @without-doing-with(χωρίς_να) / διαβάζεις @word-needed(να)
    action-left-out.5:
      say: L2 αντί=instead-of@instead-with(αντί_να) | V2 να=SUBJUNCTIVE πουλήσουν=sell+they | O2 το=DEFINITE πιάνο=piano [ τους=their ] , | O το=it | V δώρισαν=donate+they+AORIST | R σε=to [ ένα=INDEFINITE ] σχολείο=school .
      also:
        - δώρισαν το πιάνο τους σε ένα σχολείο αντί να το πουλήσουν
        - αντί να το πουλήσουν, δώρισαν το πιάνο τους σε ένα σχολείο
    preferring-an-action.1:
      say: V προτιμώ=prefer+i@preference-with(προτιμώ_να) | Vb να=SUBJUNCTIVE περπατήσω=walk | L2 παρά=than:παρά@than-with(παρά) | V2 να=SUBJUNCTIVE πάρω=take-transport | O2 [ ένα=INDEFINITE ] γεμάτο=crowded λεωφορείο=bus .
      also:
        - L2 V2 O2 , V Vb
        - προτιμώ να περπατήσω παρά να πάρω ένα λεωφορείο γεμάτο
      not: παρά > ότι / σαν / όσο @than-with(παρά)
    preferring-an-action.2:
      say: V προτιμάς=prefer+you@preference-with(προτιμώ_να) | Vb να=SUBJUNCTIVE ψιλοκόψεις=chop | O τα=DEFINITE κρεμμύδια=onion | L2 ή=or | V2 να=SUBJUNCTIVE ξεφλουδίσεις=peel | O2 τις=DEFINITE πατάτες=potato ;
      clauses: 2=main
      also: V V2 O2 L2 Vb O / Vb O V L2 V2 O2
    preferring-an-action.3:
      say: S πολλοί=many υπάλληλοι=employee | V προτιμούν=prefer@preference-with(προτιμώ_να) | Vb να=SUBJUNCTIVE δουλεύουν=work | P από=from>at το=DEFINITE σπίτι=home | L2 παρά=than:παρά | V2 να=SUBJUNCTIVE πηγαινοέρχονται=commute | T2 κάθε=every μέρα=day .
      also:
        - S V Vb P L2 T2 V2 / L2 V2 T2 , S V Vb P
        - V S Vb P L2 V2 T2
      not: να δουλεύουν > δουλεύοντας / ότι δουλεύουν @verb-linker(να) / να δουλεύει @verb-agrees
    preferring-an-action.4:
      say: V προτιμάμε=prefer+we | Vb να=SUBJUNCTIVE χάσουμε=lose | O χρήματα=money | L2 παρά=than:παρά@than-with(παρά) | V2 να=SUBJUNCTIVE εξαπατήσουμε=deceive | O2 τους=DEFINITE πελάτες=client [ μας=our ] .
      also: L2 V2 O2 , V Vb O
      not: παρά να > παρά @word-needed(να) / από να / σαν να @than-with(παρά)
    preferring-an-action.5:
      say: S η=DEFINITE Σάρα=sara | V προτιμά=prefer@preference-with(προτιμώ_να) | Vb να=SUBJUNCTIVE λύνει=solve | O [ τα=DEFINITE ] προβλήματα=problem | L2 παρά=than:παρά | V2 να=SUBJUNCTIVE παραπονιέται=complain | M2 [ για=about αυτά=they ] .
      also: V S Vb O L2 V2 M2
    story.1:
      say: S ένα=INDEFINITE φημισμένο=prestigious νοσοκομείο=hospital του=DEFINITE Καναδά=canada+GENITIVE | V προσφέρει=offer | R στη=to+DEFINITE Σάρα=sara | O μια=INDEFINITE καλοπληρωμένη=well-paid θέση=job:η_θέση διευθύντριας=director:η_διευθύντρια+GENITIVE .
    story.2:
      say: L2 αντί=instead-of | V2 να=SUBJUNCTIVE το=it γιορτάσει=celebrate , | V σκουπίζει=sweep+she | O τη=DEFINITE βεράντα=terrace | L3 χωρίς=without | V3 να=SUBJUNCTIVE πει=say | O3 λέξη=word .
    story.3:
      say: X ειλικρινά=frankly , | V προτιμώ=prefer+i | Vb να=SUBJUNCTIVE θεραπεύω=treat-medically | O ασθενείς=patient | L2 παρά=than:παρά | V2 να=SUBJUNCTIVE κάθομαι=sit | T2 όλη=all μέρα=day | P2 σε=in συσκέψεις=meeting .
    story.4:
      say: L τότε=then | V ας=JUSSIVE@suggestion-with(ας) μείνουμε=stay+we | P στην=in+DEFINITE πόλη=town | P2 όπου=where-link | V2 είσαι=be+you | C2 ευτυχισμένη=happy:ευτυχισμένος .
      clauses: 2=in-P
    story.5:
      say: S η=DEFINITE Σάρα=sara | V ανακουφίζεται=relieved:ανακουφίζομαι | L2 και=and | S2 ο=DEFINITE Ομάρ=omar | V2 ομολογεί=confess | L3 ότι=that-clause | X3 έτσι_κι_αλλιώς=anyway | V3 έχει=PERFECT+he χάσει=lose | O3 τα=DEFINITE διαβατήριά=passport τους=their .
      clauses: 2=main 3=O2
  questions:
    - Γιατί δεν θέλει η Σάρα τη θέση; | Προτιμά να θεραπεύει ασθενείς. | Ο μισθός είναι χαμηλός. | Στον Καναδά κάνει πολύ κρύο.
    - Τι ομολογεί ο Ομάρ; | Ότι έχασε τα διαβατήρια. | Ότι αγόρασε τα εισιτήρια. | Ότι φοβάται τα αεροπλάνα.

in-a-meeting:
  title: Στη σύσκεψη
  patterns:
    said-or-believed:
      name: Τι λέγεται ή τι πιστεύεται
      shape:
        - λέγεται ότι S V
        - S αναμένεται να V
      notes: hearsay-with(λέγεται_ότι) form-needed(PASSIVE)
      forms:
        - λέω → λέγεται
        - πιστεύω → πιστεύεται
        - υπολογίζω → υπολογίζεται
    recommending-and-insisting:
      name: Προτείνουμε και επιμένουμε
      shape:
        - προτείνω να V O
        - S επιμένει να V S
      notes: demand-takes-form(SUBJUNCTIVE) verb-linker(να)
  sentences:
    said-or-believed.1:
      say: V λέγεται=say+PASSIVE@hearsay-with(λέγεται_ότι) | L2 ότι=that-clause | S2 η=DEFINITE καινούρια=new διευθύντρια=director:η_διευθύντρια | V2 είναι=be | C2 πολύ=very απαιτητική=demanding .
      clauses: 2=S
      also:
        - S2 V L2 V2 C2 / V L2 V2 C2 S2
        - S2 V2 C2 , V / S2 , V , V2 C2 ~L2
      not: λέγεται > λέγονται @word-never-changes(λέγεται) / είναι λέγεται @word-not-needed(είναι) / λέγοντας @hearsay-with(λέγεται_ότι)
    said-or-believed.2:
      say: S τα=DEFINITE κέρδη=profit μας=our | V αναμένεται=expect:αναμένω+PASSIVE@hearsay-with(αναμένεται_να) | Vb να=SUBJUNCTIVE αυξηθούν=rise | M σημαντικά=significantly | T του_χρόνου=next+year .
      also:
        - (S V T) Vb M / V S Vb M T / (T V-Vb-M-S)
        - S V Vb T M / V Vb M S T / (T V-Vb-S-M)
    said-or-believed.3:
      say: V πιστεύεται=believe+PASSIVE@hearsay-with(πιστεύεται_ότι) | L2 ότι=that-clause | S2 ένα=INDEFINITE ελαττωματικό=faulty καλώδιο=cable | V2 προκάλεσε=cause+AORIST | O2 την=DEFINITE πυρκαγιά=fire-blaze .
      clauses: 2=S
      also: V L2 O2 V2 S2 / S2 V L2 V2 O2 / O2 V L2 V2 S2
      not: πιστεύεται > πιστεύονται @word-never-changes(πιστεύεται) / αυτό πιστεύεται @word-not-needed(αυτό) / είναι πιστεύεται @word-not-needed(είναι)
    said-or-believed.4:
      say: S οι=DEFINITE δύο=two όμιλοι=corporation | V φέρονται=report-verb:φέρομαι+PASSIVE@hearsay-with(φέρονται_να) | Vb να=SUBJUNCTIVE σχεδιάζουν=plan-verb:σχεδιάζω | O συγχώνευση=merger .
      also:
        - O V Vb S / V Vb O S
        - V S Vb O
      not: να σχεδιάζουν > σχεδιάζουν @word-needed(να) / να σχεδιάζει @verb-agrees / να σχεδιάζοντας @verb-form-after(να,SUBJUNCTIVE)
    said-or-believed.5:
      say: V υπολογίζεται=estimate+PASSIVE@hearsay-with(υπολογίζεται_ότι) | L2 ότι=that-clause | S2 το=DEFINITE έργο=project | V2 θα=FUTURE διαρκέσει=last-verb>take-time | T2@duration-after-verb μια=one δεκαετία=decade .
      clauses: 2=S
      also:
        - S2 V L2 V2 T2 / V L2 V2 T2 S2
        - V L2 V2 S2 T2
    recommending-and-insisting.1:
      say: R [ σας=you+GENITIVE ] | V συνιστώ=recommend+i | V2 να=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) κρατήσετε=keep+you>make+you | O2 [ ένα=INDEFINITE ] αντίγραφο_ασφαλείας=backup των=DEFINITE δεδομένων=data+GENITIVE σας=your .
      clauses: 2=O
      not: να κρατήσετε > ότι κρατήσετε / να κρατήσατε @demand-takes-form(SUBJUNCTIVE) / κρατήσετε @word-needed(να)
    recommending-and-insisting.2:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak | V επιμένει=insist | V2 να=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) είναι=be | S2 κάθε=every υπάλληλος=employee | C2 στην_ώρα_του=on-time:στην_ώρα_μου>punctual .
      clauses: 2=O
      also:
        - S V (S2 V2-C2)
        - S V V2 C2 S2 / V S V2 S2 C2
    recommending-and-insisting.3:
      say: V προτείνω=suggest+i | V2 να=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) αναβάλουμε=postpone+we | O2 τη=DEFINITE διαφημιστική=advertising:διαφημιστικός καμπάνια=campaign | T2 μέχρι=until την=DEFINITE άνοιξη=spring .
      clauses: 2=O
      also:
        - V V2 T2 O2
        - V T2 V2 O2
      not: να αναβάλουμε > ότι αναβάλουμε / αναβάλλοντας @demand-takes-form(SUBJUNCTIVE) / αναβάλουμε @word-needed(να)
    recommending-and-insisting.4:
      say: S οι=DEFINITE εργάτες=worker | V απαίτησαν=demand+AORIST | R από=from την=DEFINITE εταιρεία=company | V2 να=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) αυξήσει=raise:αυξάνω | O2 τους=DEFINITE μισθούς=wage [ τους=their ] .
      clauses: 2=O
      also:
        - V S R V2 O2
        - οι εργάτες απαίτησαν από την εταιρεία να τους αυξήσει τους μισθούς
        - V R S V2 O2
      not: να αυξήσει > ότι αύξησε / να αύξησε / θα αυξήσει @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: R [ μου=i+GENITIVE ] | V συνιστάτε=recommend+you+POLITE | V2 να=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ψάξω=look-for+i | O2 [ για=for ] άλλον=other προμηθευτή=supplier ;
      clauses: 2=O
    story.1:
      say: V λέγεται=say+PASSIVE | L2 ότι=that-clause | S2 ο=DEFINITE καινούριος=new πελάτης=client , ένας=INDEFINITE πλούσιος=wealthy τραπεζίτης=banker , | V2 σιχαίνεται=hate:σιχαίνομαι | V2b να=SUBJUNCTIVE περιμένει=wait .
      clauses: 2=S
    story.2:
      say: V επιμένω=insist+i | V2 να=SUBJUNCTIVE είστε=be+you | P2 εδώ=here | T2 αύριο=tomorrow | T2b στις=at+DEFINITE εννιά=nine ακριβώς=precisely .
      clauses: 2=O
    story.3:
      say: S η=DEFINITE Μία=mia | V φτάνει=arrive | T με=with είκοσι=twenty λεπτά=minute καθυστέρηση=delay>late-adv | L2 και=and | V2 μπαίνει=enter | M2 αγχωμένη=nervously:αγχωμένος | P2 σε=in μια=INDEFINITE άδεια=empty αίθουσα_συσκέψεων=conference-room .
      clauses: 2=main
    story.4:
      say: V χάσαμε=lose+we+AORIST | O τον=DEFINITE πελάτη=client | M εξαιτίας=because-of μου=i+GENITIVE ;
    story.5:
      say: O τον=he+ACCUSATIVE | V περιμένουμε=expect+we | T στις=at+DEFINITE δέκα=ten , | L2 αλλά=but | V2 είπα=say+i+AORIST | O2 εννιά=nine | L3 επειδή=because | O3 σας=you+POLITE | V3 ξέρω=know+i | M3 καλά=well .
      clauses: 2=main 3=under-2
  questions:
    - Πόσο αργεί η Μία; | Είκοσι λεπτά. | Πέντε λεπτά. | Μία ώρα.
    - Γιατί δεν είναι εκεί ο πελάτης; | Η σύσκεψη αρχίζει αργότερα. | Έχει ήδη φύγει. | Έχασε το τρένο.

two-sides:
  title: Δύο όψεις
  patterns:
    contrasting-facts:
      name: Αντιπαραβάλλουμε δύο γεγονότα
      shape: S V … , ενώ S V …
      notes: whereas-with(ενώ) parallel-halves
    despite-obstacles:
      name: Τι ισχύει παρά τα εμπόδια
      shape:
        - παρά το … , S V
        - θα V , ακόμα κι αν V
      notes: despite-with(παρά) preposition-takes-case(παρά,ACCUSATIVE) even-if-with(ακόμα_κι_αν)
  sentences:
    contrasting-facts.1:
      say: S ο=DEFINITE Ομάρ=omar | V είναι=be | C αισιόδοξος=optimist , | L2 ενώ=whereas@whereas-with(ενώ) | S2 η=DEFINITE γυναίκα=woman>wife του=his | V2 [ είναι=be ] | C2 απαισιόδοξη=pessimist .
      also: L2 S V C , S2 V2 C2
      not: ενώ > παρά / αντί @whereas-with(ενώ) / ενώ ότι @word-not-needed(ότι)
    contrasting-facts.2:
      say: E@emphasis-first [ εμένα=i+CONTRAST ] μου=i+GENITIVE | V αρέσει=like | S η=DEFINITE σύγχρονη=contemporary αρχιτεκτονική=architecture , | L2 ενώ=whereas@whereas-with(ενώ) | S2 ο=DEFINITE μεγάλος=big>older-brother μου=my αδερφός=older-brother | V2 προτιμά=prefer | O2 τα=DEFINITE μεσαιωνικά=medieval κάστρα=castle .
      also:
        - L2 E V S , S2 V2 O2 / L2 S2 V2 O2 , E V S / S2 V2 O2 , L2 E V S
        - εμένα μου αρέσει η σύγχρονη αρχιτεκτονική, ενώ ο μεγάλος αδερφός μου προτιμά τα μεσαιωνικά κάστρα
        - S E V , L2 S2 V2 O2
        - ενώ εμένα μου αρέσει η σύγχρονη αρχιτεκτονική, ο μεγάλος αδερφός μου προτιμά τα μεσαιωνικά κάστρα
    contrasting-facts.3:
      say: S ο=DEFINITE αστικός=urban πληθυσμός=population | V αυξάνεται=grow , | L2 ενώ=whereas@whereas-with(ενώ) | S2 ο=DEFINITE αγροτικός=rural [ πληθυσμός=population ] | V2 μειώνεται=shrink .
      also:
        - L2 S V , S2 V2 / V S , L2 V2 S2
        - ενώ ο αγροτικός πληθυσμός μειώνεται, ο αστικός πληθυσμός αυξάνεται
        - ο αγροτικός πληθυσμός μειώνεται, ενώ ο αστικός πληθυσμός αυξάνεται
        - L2 V S , V2 S2 / S V , L2 V2 S2
      not: ενώ > παρά / αντί @whereas-with(ενώ) / ενώ να @word-not-needed(να)
    contrasting-facts.4:
      say: S [ εσύ=you+CONTRAST ] | V έχεις=have+you | O σταθερό=fixed μισθό=salary , | L2 ενώ=whereas@whereas-with(ενώ) | S2 το=DEFINITE δικό=own μου=my εισόδημα=income | V2 αλλάζει=change-intransitive | T2 κάθε=every μήνα=month .
      also:
        - S V O , L2 S2 T2 V2 / L2 S V O , S2 (V2 T2) / L2 S2 V2 T2 , S V O / S2 V2 T2 , L2 S V O
        - S V O , L2 T2 V2 S2
        - εσύ έχεις μισθό σταθερό, ενώ το δικό μου εισόδημα αλλάζει κάθε μήνα
    contrasting-facts.5:
      say: S οι=DEFINITE κουκουβάγιες=owl | V κυνηγούν=hunt | T συνήθως=usually | Tb τη=DEFINITE νύχτα=night , | L2 ενώ=whereas@whereas-with(ενώ) | S2 οι=DEFINITE αετοί=eagle | V2 [ κυνηγούν=hunt ] | T2 τη=DEFINITE μέρα=daytime .
      also:
        - (S T) V Tb , L2 S2 V2 T2 / L2 S (V T) Tb , S2 V2 T2
        - S V Tb T , L2 S2 V2 T2 / L2 T S V Tb , S2 V2 T2
      not: ενώ > παρά / αντί / κατά @whereas-with(ενώ)
    despite-obstacles.1:
      say: M παρά=despite@despite-with(παρά) τη=DEFINITE δυνατή=heavy-intense βροχή=rain , | V ολοκλήρωσε=finish:ολοκληρώνω+she+AORIST | O τον=DEFINITE πρώτο=first της=her μαραθώνιο=marathon .
      also: V O M / V , M , O
      not: παρά > παρόλο_που @word-for-this-sense(παρά,παρόλο_που) / πάρα @word-for-this-sense(παρά,πάρα) / παρά από @word-not-needed(από)
    despite-obstacles.2:
      say: V θα=FUTURE συνεχίσω=continue+i | Vb να=SUBJUNCTIVE γράφω=write , | L2 ακόμα_κι_αν=even-if@even-if-with(ακόμα_κι_αν) | X2 δεν=not | V2 εκδώσει=publish | S2 κανείς=nobody | O2 το=DEFINITE μυθιστόρημά=novel μου=my .
      also:
        - V Vb , L2 (S2 X2-V2-O2) / L2 (S2 X2-V2) O2 , V Vb
        - L2 X2 V2 O2 S2 , V Vb
    despite-obstacles.3:
      say: M παρά=despite@despite-with(παρά) τη=DEFINITE μικρή=modest-small του=his σύνταξη=pension , | V βοηθάει=help+he | T πάντα=always | Mb γενναιόδωρα=generously | O τους=DEFINITE γείτονές=neighbor του=his .
      also:
        - M , (V T) (Mb O) / (V T) (Mb O) , M
        - M , V O T Mb / M , V Mb T O
      not: τη μικρή > η μικρή / της μικρής @preposition-takes-case(παρά,ACCUSATIVE) / στη μικρή @word-not-needed(σε)
    despite-obstacles.4:
      say: V πρέπει=must | Vb να=SUBJUNCTIVE υπακούτε=obey+you-plural | O στους=to+DEFINITE κανόνες=rule , | L2 ακόμα_κι_αν=even-if@even-if-with(ακόμα_κι_αν) | V2 φαίνονται=seem+they | C2 παράλογοι=absurd .
      also: L2 V2 C2 , V Vb O
      not: ακόμα_κι_αν > παρά / ακόμα / ακόμα ότι @even-if-with(ακόμα_κι_αν)
    despite-obstacles.5:
      say: M παρά=despite@despite-with(παρά) τις=DEFINITE αρκετές=several αναποδιές=setback , | V παραμένουμε=remain+we>be+still+we | C αισιόδοξοι=optimistic | Mb για=about την=DEFINITE έκβαση=outcome .
      also:
        - V C Mb , M / V , M , C Mb
        - M , V Mb C
    story.1:
      say: S η=DEFINITE Νίνα=nina | V θέλει=want | Vb να=SUBJUNCTIVE δει=watch | O τα=DEFINITE αστέρια=star , | L2 ενώ=whereas | S2 ο=DEFINITE Λέο=leo | V2 θέλει=want | V2b να=SUBJUNCTIVE μείνει=stay | P2 δίπλα=next-to στο=to+DEFINITE τζάκι=fireplace .
    story.2:
      say: V θα=FUTURE ανέβω=climb+i>go+i | P στον=to+DEFINITE λόφο=hill , | L2 ακόμα_κι_αν=even-if | V2 χρειαστεί=need>must | V2b να=SUBJUNCTIVE πάω=go+i | M2 μόνη=alone μου=my .
    story.3:
      say: M παρά=despite τον=DEFINITE παγωμένο=icy άνεμο=wind , | S ο=DEFINITE Λέο=leo | V κουβαλάει=carry | O το=DEFINITE τηλεσκόπιό=telescope της=her | L2 και=and | V2 γκρινιάζει=grumble | T2 συνεχώς=constantly .
      clauses: 2=main
    story.4:
      say: P στην=at+DEFINITE κορυφή=top | V κοιτάζει=look+he | Pb μέσα_από=through το=DEFINITE τηλεσκόπιο=telescope | L2 και=and | E2 του=he+GENITIVE | V2 κόβεται_η_ανάσα=gasp | M2 από=from την=DEFINITE κατάπληξη=amazement .
      clauses: 2=main
    story.5:
      say: T δύο=two ώρες=hour αργότερα=later | S η=DEFINITE Νίνα=nina | V θέλει=want | M απεγνωσμένα=desperately | Vb να=SUBJUNCTIVE πάει=go | P σπίτι=home , | L2 ενώ=whereas | S2 ο=DEFINITE Λέο=leo | V2 αρνείται=refuse | V2b να=SUBJUNCTIVE φύγει=leave .
  questions:
    - Τι κάνει ο Λέο στην ανηφόρα; | Κουβαλάει το τηλεσκόπιο. | Λέει ένα τραγούδι. | Βγάζει φωτογραφίες.
    - Ποιος θέλει στο τέλος να πάει σπίτι; | Η Νίνα. | Ο Λέο. | Και οι δύο.
