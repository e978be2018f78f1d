people-and-things:
  title: Πρόσωπα και πράγματα
  patterns:
    one-who-does:
      name: Περιγράφουμε κάποιον ή κάτι με βάση το τι κάνει
      shape:
        - V O που V …
        - S που V … V C
      notes: relative-with(που) word-never-changes(που) relative-after-noun
    thing-acted-on:
      name: Περιγράφουμε κάτι με βάση το τι του κάνουν
      shape:
        - S που V S V C
        - V O που V
      notes: relative-with(που) word-needed(που)
  sentences:
    one-who-does.1:
      say: V ξέρω=know-person+i | O έναν=INDEFINITE μηχανικό=mechanic | S2 που=RELATIVE@relative-with(που) | V2 επισκευάζει=repair | O2 παλιές=old μοτοσικλέτες=motorcycle .
      clauses: 2=in-O
      also: ξέρω έναν μηχανικό που επισκευάζει μοτοσικλέτες παλιές
      not: που > ποιος @word-for-this-sense(που,ποιος) / τι / οποίος @relative-with(που)
    one-who-does.2:
      say: S η=DEFINITE γυναίκα=woman | S2 που=RELATIVE@relative-with(που) | V2 μένει=live | P2 επάνω=upstairs | V είναι=be | C αρχιτέκτονας=architect .
      clauses: 2=in-S
      also: (V C) S S2 V2 P2
      not: που > ποια @word-for-this-sense(που,ποια) / ότι @word-for-this-sense(που,ότι) / πού @word-for-this-sense(που,πού)
    one-who-does.3:
      say: S αυτό=this | V είναι=be | C το=DEFINITE φέρι=ferry | S2 που=RELATIVE@relative-with(που) | V2 πηγαίνει=go | P2 στο=to+DEFINITE νησί=island ;
      clauses: 2=in-C
      also:
        - V S C S2 V2 P2 / C S2 V2 P2 (V S)
        - αυτό το φέρι είναι που πηγαίνει στο νησί
        - V C S2 V2 P2 ~S
    one-who-does.4:
      say: V χρειαζόμαστε=need+we | O εθελοντές=volunteer | S2 που=RELATIVE@word-never-changes(που) | V2 [ να=SUBJUNCTIVE@subjunctive-for-unreal ] μιλάνε=speak | M2 άπταιστα=fluently | O2 δύο=two γλώσσες=language .
      clauses: 2=in-O
      also: V O S2 V2 O2 M2
      not: μιλάνε > μιλάει / μιλάω / μιλάς @verb-agrees
    one-who-does.5:
      say: S οι=DEFINITE γείτονές=neighbor μου=my | V έχουν=have | O [ ένα=INDEFINITE ] κουτάβι=puppy | S2 που=RELATIVE@relative-with(που) | V2 γαβγίζει=bark | T2 όλη=all [ τη=DEFINITE ] νύχτα=night .
      clauses: 2=in-O
      also: (S V) O S2 (V2 T2)
    thing-acted-on.1:
      say: S η=DEFINITE πίτα=pie | O2 που=RELATIVE@relative-with(που) | V2 έψησε=bake+AORIST | S2 ο=DEFINITE Τομ=tom | V είναι=be | C πεντανόστιμη=delicious .
      clauses: 2=in-S
      also: (V C) S O2 V2 S2 / S O2 S2 V2 V C
      not: που έψησε > έψησε @word-needed(που) / ότι έψησε @word-for-this-sense(που,ότι) / ποια έψησε @word-for-this-sense(που,ποια)
    thing-acted-on.2:
      say: X δεν=not | V μπορώ=can+i | Vb να=SUBJUNCTIVE ανοίξω=open | O το=DEFINITE έγγραφο=document | O2 που=RELATIVE@relative-with(που) | V2 στείλατε=send+you+AORIST .
      clauses: 2=in-O
      also: O O2 V2 X V Vb
      not: που στείλατε > στείλατε @word-needed(που) / ότι στείλατε @word-for-this-sense(που,ότι) / τι στείλατε @relative-with(που)
    thing-acted-on.3:
      say: S η=DEFINITE Σάρα=sara | V φοράει=wear | O το=DEFINITE κολιέ=necklace | O2 που=RELATIVE@relative-with(που) | R2 της=she+GENITIVE | V2 χάρισε=give:χαρίζω+AORIST | S2 ο=DEFINITE Ομάρ=omar .
      clauses: 2=in-O
      also:
        - (S V) O O2 (S2 R2-V2)
        - O O2 R2 V2 S2 V S
    thing-acted-on.4:
      say: S ο=DEFINITE λογιστής=accountant | O2 που=RELATIVE@relative-with(που) | V2 προσλάβαμε=hire+we+AORIST | V είναι=be | C πολύ=very αξιόπιστος=reliable .
      clauses: 2=in-S
      also: (V C) S O2 V2
      not: που προσλάβαμε > προσλάβαμε @word-needed(που) / ποιον προσλάβαμε @word-for-this-sense(που,ποιον) / ότι προσλάβαμε @word-for-this-sense(που,ότι)
    thing-acted-on.5:
      say: P πού=where | V είναι=be | S τα=DEFINITE σουβενίρ=souvenir | O2 που=RELATIVE@word-for-this-sense(που,πού) | V2 αγόρασες=buy+you+AORIST ;
      clauses: 2=in-S
      also: S O2 V2 P V
    story.1:
      say: S η=DEFINITE Μία=mia | X δεν=not | V βρίσκει=find | O τα=DEFINITE γάντια=glove | O2 που=RELATIVE | V2 έπλεξε=knit+she+AORIST | T2 τον=DEFINITE περασμένο=last-previous χειμώνα=winter .
      clauses: 2=in-O
    story.2:
      say: V ρωτάει=ask+she | O τον=DEFINITE κύριο_Σίλβα=mr-silva , τον=DEFINITE γείτονα=neighbor | S2 που=RELATIVE | V2 προσέχει=notice | O2 τα_πάντα=everything:τα_πάντα .
      clauses: 2=in-O
    story.3:
      say: V ξέρω=know-person+i | O μια=INDEFINITE κλέφτρα=thief:η_κλέφτρα | S2 που=RELATIVE | V2 κλέβει=steal | O2 μαλακά=soft και=and ζεστά=warm πράγματα=thing .
      clauses: 2=in-O
    story.4:
      say: P στο=in+DEFINITE υπόγειό=basement του=his | S τρία=three μικροσκοπικά=tiny γατάκια=kitten | V κοιμούνται=sleep | Pb πάνω=on στα=at+DEFINITE γάντια=glove .
    story.5:
      say: S η=DEFINITE Μία=mia | V συγχωρεί=forgive | O τη=DEFINITE μητέρα=mother τους=their | L2 και=and | R2 της=she+GENITIVE | V2 φέρνει=bring | O2 και=and>also ένα=INDEFINITE κασκόλ=scarf .
      clauses: 2=main
  questions:
    - Πού είναι τα γάντια; | Σε ένα υπόγειο. | Σε έναν κήπο. | Κάτω από ένα κρεβάτι.
    - Τι φέρνει η Μία στη μαμά γάτα; | Ένα κασκόλ. | Λίγο γάλα. | Ένα μαξιλάρι.

arrangements:
  title: Συνεννοήσεις
  patterns:
    real-condition:
      name: Λέμε τι θα γίνει υπό κάποια προϋπόθεση
      shape: αν V … , θα V
      notes: condition-with(αν) subjunctive-for-future(αν)
      forms:
        - βρέχει → αν βρέξει
        - παίρνω → αν πάρω
    exception-or-requirement:
      name: Η μόνη εξαίρεση ή ο μόνος όρος
      shape:
        - θα V , εκτός αν V
        - V , αρκεί να V
      notes: unless-with(εκτός_αν) as-long-as-with(αρκεί_να)
  sentences:
    real-condition.1:
      say: L2 αν=if@condition-with(αν) | V2 βρέξει=rain-verb+SUBJUNCTIVE@subjunctive-for-future(αν) | T2 αύριο=tomorrow , | V θα=FUTURE ακυρώσουμε=cancel+we | O το=DEFINITE πικνίκ=picnic .
      also:
        - (L2 T2) V2 , V O / V O L2 (V2 T2) / V O T2 L2 V2
        - L2 T2 V2 , V O / L2 V2 , V O T2
      not: βρέξει > να βρέξει @word-not-needed(να) / έβρεξε / βρέχοντας @subjunctive-for-future(αν)
    real-condition.2:
      say: L2 αν=if@condition-with(αν) | V2 γραφτείτε=register+you+SUBJUNCTIVE | T2 σήμερα=today , | V θα=FUTURE έχετε=have+you>get+you | O έκπτωση=discount .
      also:
        - (L2 T2) V2 , V O / V O L2 (V2 T2)
        - L2 T2 V2 , V O
      not: αν γραφτείτε > αν να γραφτείτε @word-not-needed(να) / αν γραφτείς @form-matches-listener / ότι γραφτείτε @condition-with(αν)
    real-condition.3:
      say: V τηλεφωνήστε=call+IMPERATIVE | R@pronoun-attached-after-verb μου=i+GENITIVE | T αμέσως=immediately | L2 αν=if@condition-with(αν) | V2 χειροτερέψει=become:χειροτερεύω+bad+SUBJUNCTIVE | S2 ο=DEFINITE πόνος=pain .
      also: (V-R T) L2 (S2 V2) / L2 (S2 V2) , (V-R T)
    real-condition.4:
      say: L2 αν=if@condition-with(αν) | S2 ο=DEFINITE Λέο=leo | V2 πάρει=get+SUBJUNCTIVE | O2 τη=DEFINITE βίζα=visa [ του=his ] , | V θα=FUTURE πετάξει=fly+he | P για=for>to [ την=DEFINITE ] Ινδία=india .
      also: L2 V2 (S2 O2) , V P / V P L2 (S2 V2 O2 / V2 (S2 O2)) / S2 V P L2 V2 O2 / L2 V2 O2 , S2 V P / S2 , L2 V2 O2 , V P
      not: θα πετάξει > πετάξει @word-needed(θα) / θα πέταξε @tense-matches-time / θα πετάξω @verb-agrees
    real-condition.5:
      say: V μπορώ=can+i | Vb να=SUBJUNCTIVE πάρω=get | P πίσω=back>refund | O τα=DEFINITE χρήματά=money>refund μου=my | L2 αν=if@condition-with(αν) | S2 τα=DEFINITE σανδάλια=sandal | X2 δεν=not | V2 μου=i+GENITIVE κάνουν=do>fit ;
      also: V Vb (P O) L2 (S2 X2-V2) / L2 (S2 X2-V2) , V Vb (P O)
    exception-or-requirement.1:
      say: X δεν=not | V θα=FUTURE σου=you+GENITIVE τηλεφωνήσω=call+i , | L2 εκτός=unless@unless-with(εκτός_αν) αν=if | V2 είναι=be | C2 επείγον=urgent .
      also: L2 V2 C2 , X V
      not: εκτός αν > εκτός / αν εκτός / εκτός ότι @unless-with(εκτός_αν)
    exception-or-requirement.2:
      say: V μπορείς=may-allowed+you | Vb να=SUBJUNCTIVE δανειστείς=borrow | O το=DEFINITE φορτηγάκι=van μου=my , | L2 αρκεί=as-long-as@as-long-as-with(αρκεί_να) | V2 να=SUBJUNCTIVE οδηγείς=drive+you | M2 προσεκτικά=carefully .
      also: L2 V2 M2 , V Vb O
      not: αρκεί να > αρκεί @word-needed(να) / αρκείς να @word-never-changes(αρκεί) / αρκεί θα @fixed-pair(αρκεί,να)
    exception-or-requirement.3:
      say: X δεν=not | V θα=FUTURE βρούμε=find+we>get+we | O τραπέζι=table , | L2 εκτός=unless@unless-with(εκτός_αν) αν=if | V2 έχουμε=have+we | O2 κράτηση=reservation .
      also: L2 V2 O2 , X V O / O X V , L2 V2 O2
      not: αν > από / να / που @unless-with(εκτός_αν)
    exception-or-requirement.4:
      say: S οποιοσδήποτε=any ξενώνας=hostel | V είναι=be | C εντάξει=fine-acceptable , | L2 αρκεί=as-long-as@as-long-as-with(αρκεί_να) | V2 να=SUBJUNCTIVE είναι=be | C2 καθαρός=clean .
      also: (V C) S , L2 V2 C2 / L2 V2 C2 , S V C / S , L2 V2 C2 , V C
    exception-or-requirement.5:
      say: S η=DEFINITE ορχήστρα=orchestra | V θα=FUTURE παίξει=play-music | P στο_ύπαιθρο=outdoors , | L2 εκτός=unless@unless-with(εκτός_αν) αν=if | V2 έχει=have>exist@existence-with(έχει) | O2 καταιγίδα=storm .
      also:
        - L2 V2 O2 , S V P / V (S P) , L2 V2 O2
        - S , L2 V2 O2 , V P / P V S , L2 V2 O2
    story.1:
      say: L2 αν=if | V2 κρατήσεις=keep+you>babysit+you | O2 το=DEFINITE παιδί=child>babysit | T2 το=DEFINITE Σάββατο=saturday , | V θα=FUTURE σου=you+GENITIVE μαγειρέψω=cook+i | O βραδινό=dinner:το_βραδινό .
    story.2:
      say: S η=DEFINITE Νίνα=nina | V διστάζει=hesitate , | L2 γιατί=because:γιατί | V2 θυμάται=remember+she | T2 ακόμα=still | O2 την=DEFINITE απαίσια=horrible λαχανόσουπά=cabbage+soup του=his .
    story.3:
      say: S η=DEFINITE Σάρα=sara κι=and εγώ=i | V θα=FUTURE χάσουμε=miss-event | O τη=DEFINITE συναυλία=concert τζαζ=jazz , | L2 εκτός=unless αν=if | V2 βοηθήσεις=help+you .
    story.4:
      say: V θα=FUTURE έρθω=come+i , | L2 αρκεί=as-long-as | V2 να=SUBJUNCTIVE υποσχεθείς=promise+you | L3 ότι=that-clause | X3 δεν=not | V3 θα=FUTURE μαγειρέψεις=cook+you !
      clauses: 3=O2
    story.5:
      say: T το=DEFINITE Σάββατο=saturday | S ο=DEFINITE Ομάρ=omar | V παραγγέλνει=order | O πίτσα=pizza | L2 και=and | S2 η=DEFINITE κόρη=daughter του=his | V2 ευχαριστεί=thank | M2 θερμά=warmly | O2 τη=DEFINITE Νίνα=nina .
      clauses: 2=main
  questions:
    - Πού θέλουν να πάνε ο Ομάρ και η Σάρα; | Σε μια συναυλία. | Σε έναν γάμο. | Σε ένα εστιατόριο.
    - Τι πρέπει να υποσχεθεί ο Ομάρ; | Ότι δεν θα μαγειρέψει. | Ότι δεν θα αργήσει. | Ότι δεν θα τραγουδήσει.

what-happened:
  title: Τι συνέβη
  patterns:
    background-and-event:
      name: Λέμε τι γινόταν όταν συνέβη κάτι
      shape:
        - V O όταν V S
        - ενώ V , S V
      notes: background-and-event(σιδέρωνα,χτύπησε) imperfective-for-ongoing
      forms:
        - σιδερώνω → σιδέρωνα, σιδέρωσα
        - παίζω → έπαιζα, έπαιξα
    before-after-doing:
      name: Μια πράξη πριν ή μετά από μια άλλη
      shape:
        - V O πριν V
        - αφού V , S V
      notes: before-with(πριν) verb-form-after(πριν,SUBJUNCTIVE) after-with(αφού)
      forms:
        - αγγίζω → πριν αγγίξω
        - λιώνει → αφού λιώσει, αφού έλιωσε
  sentences:
    background-and-event.1:
      say: V σιδέρωνα=iron-verb+i+IMPERFECT@background-and-event(σιδέρωνα,χτύπησε) | O [ ένα=INDEFINITE ] πουκάμισο=shirt | L2 όταν=when-link | V2 χτύπησε=ring-verb+AORIST | S2 το=DEFINITE τηλέφωνο=phone .
      also:
        - V O L2 S2 V2 / L2 (V2 S2) , V O
        - όταν σιδέρωνα ένα πουκάμισο, χτύπησε το τηλέφωνο
        - το τηλέφωνο χτύπησε όταν σιδέρωνα ένα πουκάμισο
        - χτύπησε το τηλέφωνο όταν σιδέρωνα ένα πουκάμισο
      not: σιδέρωνα > σιδερώσω / ήμουν σιδερώνοντας / ήμουν σιδέρωνα @form-needed(IMPERFECT)
    background-and-event.2:
      say: S η=DEFINITE Νίνα=nina | V τραυμάτισε=hurt-injure+AORIST | O τον=DEFINITE καρπό=wrist της=her | L2 ενώ=while | V2 έπαιζε=play+she+IMPERFECT@background-and-event(έπαιζε,τραυμάτισε) | O2 τένις=tennis .
      also:
        - L2 V2 O2 , S V O / S , L2 V2 O2 , V O / V O S L2 V2 O2
        - ενώ η Νίνα έπαιζε τένις, τραυμάτισε τον καρπό της
        - L2 V2 (S O2) , V O / L2 V2 O2 , V O S
      not: έπαιζε > έπαιξε / παίξει / παίζοντας @background-and-event(έπαιζε,τραυμάτισε)
    background-and-event.3:
      say: V διασχίζαμε=cross+we+IMPERFECT@background-and-event(διασχίζαμε,σταμάτησε) | O τη=DEFINITE γέφυρα=bridge | L2 όταν=when-link | V2 σταμάτησε=stop+AORIST | S2 η=DEFINITE μηχανή=engine .
      also:
        - V O L2 S2 V2 / L2 (V2 S2) , V O
        - όταν διασχίζαμε τη γέφυρα, σταμάτησε η μηχανή
        - όταν διασχίζαμε τη γέφυρα, η μηχανή σταμάτησε
        - η μηχανή σταμάτησε όταν διασχίζαμε τη γέφυρα
        - σταμάτησε η μηχανή όταν διασχίζαμε τη γέφυρα
    background-and-event.4:
      say: L2 ενώ=while | S2 όλοι=everyone | V2 κοιμούνταν=sleep+IMPERFECT@background-and-event(κοιμούνταν,μπήκε) , | S [ ένας=INDEFINITE ] διαρρήκτης=burglar | V μπήκε=enter+AORIST | P στο=in+DEFINITE σπίτι=house .
      also:
        - L2 (S2 V2) , (S V P / V (S P)) / (S V P / V (S P)) L2 (S2 V2)
        - S , L2 (S2 V2) , V P
      not: κοιμούνταν > κοιμηθούν / κοιμηθεί @form-needed(IMPERFECT) / κοιμόμουν @verb-agrees
    background-and-event.5:
      say: O τι=what | V κάνατε=do+you+IMPERFECT@background-and-event(κάνατε,ακούσατε) | L2 όταν=when-link | V2 ακούσατε=hear+you+AORIST | O2 την=DEFINITE έκρηξη=explosion ;
      also: L2 V2 O2 , O V
    before-after-doing.1:
      say: V πλύνε=wash+IMPERATIVE | O τα=DEFINITE χέρια=hand [ σου=your ] | L2 πριν=before@before-with(πριν) | V2 αγγίξεις=touch+you+SUBJUNCTIVE | O2 την=DEFINITE πληγή=wound .
      also: L2 V2 O2 , V O
      not: αγγίξεις > άγγιξες / αγγίζοντας / άγγιξε @verb-form-after(πριν,SUBJUNCTIVE)
    before-after-doing.2:
      say: L2 αφού=after:αφού@after-with(αφού) | V2 άδειασε=unpack:αδειάζω+AORIST | O2 τη=DEFINITE βαλίτσα=suitcase [ της=her ] , | S η=DEFINITE Μία=mia | V πήρε=take+AORIST | O έναν=INDEFINITE σύντομο=short υπνάκο=nap .
      also:
        - S V O L2 V2 O2 / S , L2 V2 O2 , V O
        - αφού η Μία άδειασε τη βαλίτσα της, πήρε έναν σύντομο υπνάκο
        - L2 V2 (S O2) , V O / L2 V2 O2 , V O S
        - αφού άδειασε τη βαλίτσα της, η Μία πήρε έναν υπνάκο
      not: αφού άδειασε > αφού αδειάζοντας / αφού αδειάσει @form-needed(AORIST) / αφού να άδειασε @word-not-needed(να)
    before-after-doing.3:
      say: V κοιτάζω=look+i>check+i | T πάντα=always | O την=DEFINITE πρόγνωση=forecast | L2 πριν=before@before-with(πριν) | V2 πάω=go+i+SUBJUNCTIVE | V2b να=SUBJUNCTIVE ψαρέψω=fish-verb .
      also:
        - (T V-O) L2 V2 V2b / L2 V2 V2b , (V T) O
        - V T L2 V2 V2b O / V O T L2 V2 V2b / T , L2 V2 V2b , V O / L2 V2 V2b , V O T
    before-after-doing.4:
      say: L2 αφού=after:αφού@after-with(αφού) | V2 λιώσει=melt+SUBJUNCTIVE@subjunctive-for-future(αφού) | S2 το=DEFINITE βούτυρο=butter , | V πρόσθεσε=add+IMPERATIVE | O τα=DEFINITE υπόλοιπα=other:υπόλοιπος υλικά=ingredient .
      also: L2 S2 V2 , V O / V O L2 (V2 S2)
    before-after-doing.5:
      say: V συζήτησαν=discuss+they+AORIST | O τη=DEFINITE συμφωνία=agreement | L2 πριν=before@before-with(πριν) | O2 [ την=it+FEMININE ] | V2 υπογράψουν=sign+SUBJUNCTIVE@verb-form-after(πριν,SUBJUNCTIVE) .
      also:
        - L2 O2 V2 , V O
        - πριν υπογράψουν τη συμφωνία, την συζήτησαν
      not: υπογράψουν > υπέγραψαν / υπογράφοντας / υπέγραφαν @verb-form-after(πριν,SUBJUNCTIVE)
    story.1:
      say: S ο=DEFINITE Λέο=leo | V περίμενε=wait+IMPERFECT | P στο=at+DEFINITE αεροδρόμιο=airport | M με=with τη=DEFINITE Μία=mia , | L2 όταν=when-link | V2 αντιλήφθηκε=notice:αντιλαμβάνομαι+he+AORIST | O2 ένα=INDEFINITE πρόβλημα=problem .
    story.2:
      say: L2 πριν=before | V2 φύγω=leave+i | P2 από=from το=DEFINITE σπίτι=home , | V έβαλα=put+i+AORIST | O το=DEFINITE διαβατήριό=passport μου=my | P σε=in ασφαλές=safe μέρος=place , | L3 αλλά=but | P3 πού=where ;
      clauses: 3=main
    story.3:
      say: L2 αφού=after:αφού | V2 έψαξε=search-through+AORIST | O2 όλες=all τις=DEFINITE αποσκευές=luggage του=his , | S η=DEFINITE Μία=mia | V αναστέναξε=sigh+AORIST | L3 και=and | V3 κάθισε=sit-down+AORIST .
      clauses: 3=main
    story.4:
      say: S ο=DEFINITE Λέο=leo | V καλούσε=call:καλώ+IMPERFECT | O ταξί=taxi , | L2 όταν=when-link | M2 ξαφνικά=suddenly | S2 εκείνη=that>she | V2 χαχάνισε=giggle+AORIST .
    story.5:
      say: O τι=what | V κρατάς=hold+you | P στο=in+DEFINITE άλλο=other σου=your χέρι=hand ;
  questions:
    - Πού ήταν το διαβατήριο; | Στο χέρι του Λέο. | Στις αποσκευές του Λέο. | Στο σπίτι του Λέο.
    - Τι έκανε ο Λέο όταν χαχάνισε η Μία; | Καλούσε ταξί. | Αγόραζε εισιτήριο. | Άνοιγε μια βαλίτσα.

goals:
  title: Στόχοι
  patterns:
    own-purpose:
      name: Λέμε για ποιον σκοπό κάνουμε κάτι
      shape: S V O για να V O
      notes: purpose-with(για_να) verb-form-after(για_να,SUBJUNCTIVE)
      forms: ανοίγω → για να ανοίξω, για να ανοίξει
    purpose-for-others:
      name: Κάνουμε κάτι για χάρη κάποιου άλλου
      shape:
        - S V O για να V S
        - S V O για να μην V
      notes: purpose-for-other-with(για_να) negation-with(μην)
      forms: για να πέσεις → για να μην πέσεις
  sentences:
    own-purpose.1:
      say: S ο=DEFINITE Τομ=tom | V μαζεύει=collect>save-money | O χρήματα=money | L2 για=so-that@purpose-with(για_να) | V2 να=SUBJUNCTIVE ανοίξει=open | O2 [ ένα=INDEFINITE ] εστιατόριο=restaurant .
      also:
        - L2 V2 O2 , S V O / V (S O) L2 V2 O2 / S , L2 V2 O2 , V O
        - S V O V2 O2 ~L2
        - L2 V2 (S O2) , V O
      not: να ανοίξει > ανοίξει @word-needed(να) / να άνοιξε / ανοίγοντας @verb-form-after(για_να,SUBJUNCTIVE)
    own-purpose.2:
      say: V κάνω=do+i | O γιόγκα=yoga | L2 για=so-that@purpose-with(για_να) | V2 να=SUBJUNCTIVE μειώσω=reduce+i | O2 το=DEFINITE άγχος=stress .
      also: L2 V2 O2 , V O / O V L2 V2 O2
      not: για να > για / για ότι / να για @purpose-with(για_να)
    own-purpose.3:
      say: S η=DEFINITE Νίνα=nina | V μελετάει=study:μελετάω | M σκληρά=hard-adv | L2 για=so-that@purpose-with(για_να) | V2 να=SUBJUNCTIVE πάρει=get | O2 υποτροφία=scholarship .
      also:
        - L2 V2 O2 , S V M / S , L2 V2 O2 , V M / V M S L2 V2 O2
        - V S M L2 V2 O2 / L2 V2 (S O2) , V M
    own-purpose.4:
      say: V ανεβήκαμε=climb+we+AORIST | P στον=to+DEFINITE λόφο=hill | L2 για=so-that@purpose-with(για_να) | V2 να=SUBJUNCTIVE δούμε=watch+we | O2 την=DEFINITE ανατολή=sunrise .
      also:
        - L2 V2 O2 , V P
        - V P V2 O2 ~L2
      not: δούμε > είδαμε / βλέποντας / δες @verb-form-after(για_να,SUBJUNCTIVE)
    own-purpose.5:
      say: V πατήστε=press+IMPERATIVE | O το=DEFINITE πράσινο=green κουμπί=button | L2 για=so-that@purpose-with(για_να) | V2 να=SUBJUNCTIVE επιβεβαιώσετε=confirm+you | O2 την=DEFINITE πληρωμή=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V μιλήστε=speak+IMPERATIVE | M αργά=slowly , | L2 για=so-that@purpose-for-other-with(για_να) | V2 [ να=SUBJUNCTIVE μπορέσω=can+i ] | V2b να=SUBJUNCTIVE μεταφράσω=translate+i | O2 τα_πάντα=everything:τα_πάντα .
      also:
        - L2 V2 V2b O2 , V M
        - V M , V2 V2b O2 ~L2
    purpose-for-others.2:
      say: S ο=DEFINITE Ομάρ=omar | V έκλεισε=close+AORIST | O τις=DEFINITE κουρτίνες=curtain | L2 για=so-that@purpose-for-other-with(για_να) | V2 να=SUBJUNCTIVE μπορέσει=can | V2b να=SUBJUNCTIVE κοιμηθεί=sleep | S2 η=DEFINITE Σάρα=sara .
      also:
        - L2 V2 (V2b S2) , S V O / (S V) O L2 V2 (V2b S2)
        - L2 V2b S2 , S V O / S V O L2 V2b S2 ~V2
        - S , L2 V2 (V2b S2) , V O
        - S V O V2 (V2b S2) ~L2
      not: μπορέσει > μπόρεσε / μπορώντας @verb-form-after(για_να,SUBJUNCTIVE) / μπορέσω @verb-agrees
    purpose-for-others.3:
      say: V θα=FUTURE κρατάω=hold+i | O τη=DEFINITE σκάλα=ladder | L2 για=so-that@purpose-for-other-with(για_να) | V2 να=SUBJUNCTIVE μην=not:μην@negation-with(μην) πέσετε=fall+you .
      also:
        - L2 V2 , V O / V O V2 ~L2
        - θα κρατάω τη σκάλα μην πέσετε
      not: να μην > να δεν / δεν να @negation-with(μην) / μην να @word-before-word(να,μην)
    purpose-for-others.4:
      say: V ψιθυρίζουμε=whisper+we | L2 για=so-that@purpose-for-other-with(για_να) | V2 να=SUBJUNCTIVE μη=not:μην@form-by-next-sound(μη) μας=we+ACCUSATIVE ακούσουν=hear | S2 τα=DEFINITE παιδιά=child .
      also:
        - L2 V2 S2 , V / V V2 S2 ~L2
        - ψιθυρίζουμε μη μας ακούσουν τα παιδιά
      not: μη μας ακούσουν > δεν μας ακούσουν @negation-with(μη) / μας μη ακούσουν @word-before-word(μη,μας) / μη μας ακούσει @verb-agrees
    purpose-for-others.5:
      say: V σχεδίασε=draw:σχεδιάζω+she+AORIST | O [ ένα=INDEFINITE ] διάγραμμα=diagram | L2 για=so-that@purpose-for-other-with(για_να) | V2 να=SUBJUNCTIVE καταλάβουν=understand | S2 όλοι=everyone .
      also: L2 V2 S2 , V O
    story.1:
      say: S ο=DEFINITE Τομ=tom | V πουλάει=sell | O το=DEFINITE φορτηγάκι=van του=his | L2 για=so-that | V2 να=SUBJUNCTIVE αγοράσει=buy | O2 εξοπλισμό=equipment | M2 για=for το=DEFINITE καινούριο=new του=his εστιατόριο=restaurant .
    story.2:
      say: T το=DEFINITE πρώτο=first βράδυ=evening | X δεν=not | V υπάρχει=exist | S ρεύμα=electricity | P στη=in+DEFINITE γειτονιά=neighborhood .
    story.3:
      say: S ο=DEFINITE κύριος_Σίλβα=mr-silva | V φέρνει=bring | O κεριά=candle | L2 για=so-that | V2 να=SUBJUNCTIVE μπορέσει=can | S2 ο=DEFINITE Τομ=tom | V2b να=SUBJUNCTIVE μαγειρέψει=cook .
    story.4:
      say: S το=DEFINITE μοναδικό=only-adj φωτεινό=bright παράθυρο=window του=DEFINITE δρόμου=street+GENITIVE | V τραβάει=attract | T σύντομα=soon | O ένα=INDEFINITE πλήθος=crowd από=from περίεργους=curious .
    story.5:
      say: T το=DEFINITE επόμενο=next βράδυ=evening | S ο=DEFINITE Τομ=tom | V σβήνει=turn-off | M ο_ίδιος=self:ο_ίδιος | O τα=DEFINITE φώτα=light-lamp .
  questions:
    - Τι πουλάει ο Τομ; | Το φορτηγάκι του. | Την κουζίνα του. | Το διαμέρισμά του.
    - Τι φέρνει τον κόσμο στο εστιατόριο; | Το φως στο παράθυρο. | Η μυρωδιά του φαγητού. | Οι χαμηλές τιμές.

passing-it-on:
  title: Από στόμα σε στόμα
  patterns:
    reporting-statements:
      name: Μεταφέρουμε τι είπε κάποιος
      shape:
        - S είπε ότι V
        - S μου είπε ότι S V
      notes: that-clause-with(ότι) reported-tense-stays
      forms: «Θα αργήσω.» → Είπε ότι θα αργήσει.
    question-inside:
      name: Μια ερώτηση μέσα σε άλλη πρόταση
      shape:
        - V πού V S
        - V αν S V
      notes: indirect-question-with(αν) content-after-verb
      forms: Είναι δωρεάν; → Ρώτησε αν είναι δωρεάν.
  sentences:
    reporting-statements.1:
      say: S η=DEFINITE Σάρα=sara | V είπε=say+AORIST | L2 ότι=that-clause@that-clause-with(ότι) | V2 ήταν=be+she+PAST | C2 εξαντλημένη=exhausted .
      clauses: 2=O
      also: V S L2 V2 C2
      not: ότι > που / τι @that-clause-with(ότι) / ότι να @word-not-needed(να)
    reporting-statements.2:
      say: S ο=DEFINITE σπιτονοικοκύρης=landlord | R μου=i+GENITIVE | V είπε=tell+AORIST | L2 ότι=that-clause | S2 το=DEFINITE ενοίκιο=rent-noun | V2 περιλαμβάνει=include@reported-tense-stays | O2 [ το=DEFINITE ] ρεύμα=electricity .
      clauses: 2=O
      also:
        - R V S L2 S2 V2 O2
        - (S R-V) L2 V2 O2 S2
      not: μου είπε > είπε μου @pronoun-before-verb / εγώ είπε / είπε εγώ @receiver-case(GENITIVE)
    reporting-statements.3:
      say: S η=DEFINITE Νίνα=nina | V λέει=say | L2 ότι=that-clause@that-clause-with(ότι) | V2 είναι=be+she | C2 αλλεργική=allergic | M2 στα=to+DEFINITE φιστίκια=peanut .
      clauses: 2=O
      also:
        - V S L2 V2 C2 M2
        - S V L2 M2 V2 C2
    reporting-statements.4:
      say: R μου=i+GENITIVE | V είπες=tell+you+AORIST | L2 ότι=that-clause | S2 η=DEFINITE σάλτσα=sauce | X2 δεν=not | V2 είναι=be@reported-tense-stays | C2 καυτερή=spicy !
      clauses: 2=O
      also:
        - R V L2 X2 V2 (S2 C2)
        - S2 R V L2 X2 V2 C2
      not: δεν > μην / όχι / να μην @negation-with(δεν)
    reporting-statements.5:
      say: S η=DEFINITE αεροπορική_εταιρεία=airline | V ανακοίνωσε=announce+AORIST | L2 ότι=that-clause | S2 η=DEFINITE πτήση=flight | V2 θα=FUTURE@reported-tense-stays έχει=have>be | O2 καθυστέρηση=delay>late .
      clauses: 2=O
      also: (S V) L2 (S2 V2-O2)
    question-inside.1:
      say: V ξέρετε=know+you+POLITE | P2 πού=where@indirect-question-with(πού) | V2 είναι=be | S2 το=DEFINITE πιο=more:πιο κοντινό=near-adj φαρμακείο=pharmacy ;
      clauses: 2=O
      also: S2 V P2 V2 / P2 V2 S2 , V / V S2 P2 V2
      not: πού > όπου @word-for-this-sense(πού,όπου) / αν πού @word-not-needed(αν) / ότι πού @word-not-needed(ότι)
    question-inside.2:
      say: S η=DEFINITE Μία=mia | V ρώτησε=ask+AORIST | L2 αν=whether@indirect-question-with(αν) | S2 η=DEFINITE παράδοση=delivery | V2 είναι=be@reported-tense-stays | C2 δωρεάν=free-of-charge .
      clauses: 2=O
      also: (S V) L2 (S2 V2 C2 / V2 (S2 C2))
      not: αν > ότι / να / που @indirect-question-with(αν)
    question-inside.3:
      say: X δεν=not | V θυμάμαι=remember+i | M2 πόσο=how-much@indirect-question-with(πόσο) | V2 κοστίζει=cost | S2 η=DEFINITE ασφάλεια=insurance .
      clauses: 2=O
      also: M2 V2 S2 X V / S2 X V M2 V2
      not: πόσο > όσο @word-for-this-sense(πόσο,όσο) / ότι πόσο @word-not-needed(ότι) / αν πόσο @word-not-needed(αν)
    question-inside.4:
      say: S η=DEFINITE καθηγήτρια=professor:η_καθηγήτρια | V εξήγησε=explain+AORIST | M2 γιατί=why@indirect-question-with(γιατί) | V2 απέτυχε=fail+AORIST | S2 το=DEFINITE πείραμα=experiment .
      clauses: 2=O
      also: (S V) M2 (S2 V2)
    question-inside.5:
      say: V θα=CONDITIONAL μπορούσατε=can+you+POLITE | Vb να=SUBJUNCTIVE ελέγξετε=check | L2 αν=whether@indirect-question-with(αν) | V2 έχει=PERFECT φτάσει=arrive | S2 το=DEFINITE δέμα=package μου=my ;
      clauses: 2=O
      also: V Vb L2 S2 V2
    story.1:
      say: S ο=DEFINITE Λέο=leo | V λέει=tell | R στον=to+DEFINITE Τομ=tom | L2 ότι=that-clause | T2 απόψε=tonight | V2 έρχεται=come | S2@new-subject-last ένας=INDEFINITE διάσημος=famous κριτικός=critic φαγητού=food+GENITIVE .
      clauses: 2=O
    story.2:
      say: S ο=DEFINITE Τομ=tom | X δεν=not | V ξέρει=know | C2 ποιος=who | V2 είναι=be | S2 ο=DEFINITE κριτικός=critic , | L3 οπότε=so | S3 κάθε=every πελάτης=customer>guest | V3 παίρνει=get | O3 δωρεάν=free-of-charge γλυκό=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T τα=DEFINITE μεσάνυχτα=midnight | S ο=DEFINITE Λέο=leo | V τηλεφωνεί=call | L2 και=and | V2 ρωτάει=ask | L3 αν=whether | V3 πήγε=go+AORIST | M3 καλά=well | S3 η=DEFINITE βραδιά=evening:η_βραδιά .
      clauses: 2=main 3=O2
    story.4:
      say: S όλοι=everyone | V ήταν=be+PAST | C ενθουσιασμένοι=delighted , | L2 αλλά=but | S2 ποιος=which πελάτης=customer>guest | V2 ήταν=be+PAST | C2 ο=DEFINITE κριτικός=critic ;
      clauses: 2=main
    story.5:
      say: X συγγνώμη=sorry , | V μπέρδεψα=confuse-mix-up+i+AORIST | O τις=DEFINITE ημερομηνίες=date , | S2 η=DEFINITE κριτικός=critic | V2 έρχεται=come | T2 αύριο=tomorrow .
      clauses: 2=main
  questions:
    - Τι προσφέρει ο Τομ σε κάθε πελάτη; | Ένα γλυκό. | Έναν καφέ. | Μια έκπτωση.
    - Γιατί ζητάει συγγνώμη ο Λέο; | Έκανε λάθος τη μέρα. | Ξέχασε να πληρώσει. | Ξύπνησε τον Τομ.

at-work:
  title: Στη δουλειά
  patterns:
    asking-someone-to:
      name: Ζητάμε ή λέμε σε κάποιον να κάνει κάτι
      shape:
        - S ζητάει από R να V
        - S λέει σε R να V
      notes: ask-someone-with(να) verb-takes-preposition(ζητάω,από)
      forms: μου είπε να έρθω, της είπε να έρθει
    how-long-since:
      name: Πόσο καιρό και από πότε
      shape:
        - S V εδώ και T
        - S V από T
      notes: present-for-continuing duration-with(εδώ_και) since-with(από)
  sentences:
    asking-someone-to.1:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak | V ζήτησε=ask-request+AORIST | R από=from@verb-takes-preposition(ζητάω,από) τη=DEFINITE Μία=mia | V2 να=SUBJUNCTIVE@ask-someone-with(να) ετοιμάσει=prepare | O2 [ μια=INDEFINITE ] παρουσίαση=presentation .
      clauses: 2=O
      also:
        - V (S R) V2 O2
        - R V S V2 O2
      not: να ετοιμάσει > ετοιμάσει @word-needed(να) / ότι ετοιμάσει @ask-someone-with(να) / να ετοίμασε @verb-form-after(να,SUBJUNCTIVE)
    asking-someone-to.2:
      say: S η=DEFINITE προϊσταμένη=boss:η_προϊσταμένη [ μου=my ] | R μου=i+GENITIVE | V είπε=tell-instruct+AORIST | V2 να=SUBJUNCTIVE@ask-someone-with(να) ενημερώσω=update+i | O2 την=DEFINITE ιστοσελίδα=website .
      clauses: 2=O
      also: R V S V2 O2
      not: να ενημερώσω > ενημερώσω @word-needed(να) / ότι ενημερώσω @ask-someone-with(να) / να ενημέρωσα @verb-form-after(να,SUBJUNCTIVE)
    asking-someone-to.3:
      say: V θέλετε=want+you+POLITE | V2 να=SUBJUNCTIVE@ask-someone-with(να) παρευρεθώ=attend+i@subject-in-verb | P2 στη=at+DEFINITE σύσκεψη=meeting ;
      clauses: 2=O
      also: P2 V V2
    asking-someone-to.4:
      say: S ο=DEFINITE Ομάρ=omar | V είπε=tell-instruct+AORIST | R στους=to+DEFINITE μαθητές=student:ο_μαθητής [ του=his ] | V2 να=SUBJUNCTIVE@ask-someone-with(να) μην=not:μην τον=he+ACCUSATIVE διακόπτουν=interrupt .
      clauses: 2=O
      also:
        - V S R V2
        - V R S V2
      not: μην τον > δεν τον / όχι τον @negation-with(μην) / τον μην @word-before-word(μην,τον)
    asking-someone-to.5:
      say: X [ παρακαλώ=please ] , | V ζητήστε=ask-request+IMPERATIVE | R@pronoun-attached-after-verb τους=they+GENITIVE | V2 να=SUBJUNCTIVE@ask-someone-with(να) παραδώσουν=deliver | O2 τα=DEFINITE εμπορεύματα=goods | T2 τη=DEFINITE Δευτέρα=monday .
      clauses: 2=O
      also:
        - X , V R V2 T2 O2 / V R , X , V2 (O2 T2) / V R V2 (O2 T2) , X
        - X , V R T2 V2 O2
    how-long-since.1:
      say: S η=DEFINITE Σάρα=sara | V δουλεύει=work@present-for-continuing | P σε=at αυτή=this την=DEFINITE κλινική=clinic | T [ εδώ_και=for-duration:εδώ_και@duration-with(εδώ_και) ] έξι=six χρόνια=year .
      also:
        - (S V T) P / P S V T
        - S V P T / V S P T / S P V T / P V S T
      not: δουλεύει > έχει δουλεύει / είναι δουλεύοντας / δουλέψει @present-for-continuing
    how-long-since.2:
      say: T πόσο_καιρό=how-long | V είστε=be+you+POLITE@present-for-continuing | C δημοσιογράφος=journalist ;
      also: C T V
      not: είστε > έχετε είστε / έχετε ήταν @present-for-continuing / είσαι @form-matches-listener
    how-long-since.3:
      say: V περιμένουμε=wait+we@present-for-continuing | O την=DEFINITE απόφασή=decision σας=your+POLITE | T από=since@since-with(από) την=DEFINITE Τρίτη=tuesday .
      also: (T V) O / O V T
      not: από > εδώ_και @word-for-this-sense(από,εδώ_και) / αφού / όταν @since-with(από)
    how-long-since.4:
      say: V είναι=be+he@present-for-continuing | C άνεργος=unemployed | L2 από_τότε_που=since:από_τότε_που@since-with(από_τότε_που) | V2 έκλεισε=close+AORIST | S2 το=DEFINITE εργοστάσιο=factory .
      also:
        - (V C) L2 (S2 V2) / L2 (V2 S2) , V C
        - L2 (V2 S2) , C V
    how-long-since.5:
      say: V αναλύω=analyze+i@present-for-continuing | O αυτά=this τα=DEFINITE αποτελέσματα=result | T [ εδώ_και=for-duration:εδώ_και@duration-with(εδώ_και) ] τρεις=three ώρες=hour .
      also:
        - (T V) O / O V T
        - αναλύω τα αποτελέσματα αυτά εδώ και τρεις ώρες
        - εδώ και τρεις ώρες αναλύω τα αποτελέσματα αυτά
        - αναλύω εδώ και τρεις ώρες τα αποτελέσματα αυτά
    story.1:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak | V ζητάει=ask-request | R από=from τη=DEFINITE Μία=mia | V2 να=SUBJUNCTIVE σχεδιάσει=design-verb | O2 ένα=INDEFINITE λογότυπο=logo | R2 για=for έναν=INDEFINITE φούρνο=bakery .
      clauses: 2=O
    story.2:
      say: V σχεδιάζω=draw:σχεδιάζω+i | T από=since τη=DEFINITE Δευτέρα=monday | L2 και=and | S2 όλες=all>every οι=DEFINITE ιδέες=idea μου=my | V2 είναι=be | C2 άχρηστες=useless !
      clauses: 2=main
    story.3:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak | V απορρίπτει=reject | O δέκα=ten σχέδια=drawing , | L2 αλλά=but | V2 κοιτάζει_επίμονα=stare | O2 έναν=INDEFINITE απλό=plain καφέ=brown κύκλο=circle .
      clauses: 2=main
    story.4:
      say: V θέλω=want+i | V2 να=SUBJUNCTIVE στείλετε=send+you | O2 αυτό=this το=DEFINITE υπέροχο=magnificent μπισκότο=cookie | R2 στον=to+DEFINITE φούρναρη=baker .
      clauses: 2=O
    story.5:
      say: S η=DEFINITE Μία=mia | V γνέφει=nod καταφατικά=yes>nod | L2 και=and | V2 ευχαριστεί=thank | M2 από_μέσα_της=secretly:από_μέσα_μου | O2 το=DEFINITE φλιτζάνι=cup του=DEFINITE καφέ=coffee | S3 που=RELATIVE | V3 άφησε=leave-behind+AORIST | O3 το=DEFINITE σημάδι=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Ποιος χρειάζεται λογότυπο; | Ένας φούρναρης. | Ένας γιατρός. | Ένας κομμωτής.
    - Από τι έγινε ο καφέ κύκλος; | Από ένα φλιτζάνι του καφέ. | Από ένα σπασμένο στυλό. | Από ένα μπισκότο σοκολάτας.

then-and-now:
  title: Τότε και τώρα
  patterns:
    past-habits:
      name: Μιλάμε για παλιές συνήθειες
      shape: παλιά S V O
      notes: form-needed(IMPERFECT) imperfective-for-ongoing
      forms:
        - παίζω → έπαιζα
        - σχεδιάζω → σχεδίαζα
        - κολυμπάω → κολυμπούσα
    start-stop-become:
      name: Αρχίζω, σταματάω, γίνομαι
      shape:
        - S άρχισε να V
        - S σταμάτησε να V
        - S γίνεται C
      notes: start-stop-with(αρχίζω_να) verb-form-after(αρχίζω_να,IMPERFECTIVE) become-with(γίνομαι)
  sentences:
    past-habits.1:
      say: T [ παλιά=formerly ] | V έπαιζα=play-music+i+IMPERFECT@past-habit-with(έπαιζα) | O φλάουτο=flute | Tb κάθε=every μέρα=day .
      also:
        - T (V Tb) O / V (T O Tb) / Tb V O T
        - Tb (T V) O
      not: έπαιζα > έπαιξα / παίξω / παίζοντας @past-habit-with(έπαιζα)
    past-habits.2:
      say: T [ παλιά=formerly ] | S ο=DEFINITE κύριος_Σίλβα=mr-silva | V σχεδίαζε=design-verb+IMPERFECT@past-habit-with(σχεδίαζε) | O μηχανές=engine πλοίων=ship+GENITIVE .
      also:
        - S (T V) O / S V O T
        - T V (S O) / V (T S) O
      not: σχεδίαζε > σχεδιάσει / σχεδιάζοντας @past-habit-with(σχεδίαζε) / σχεδίαζα @verb-agrees
    past-habits.3:
      say: T [ παλιά=formerly ] | V κολυμπούσαμε=swim+we+IMPERFECT@past-habit-with(κολυμπούσαμε) | P κοντά=near στον=to+DEFINITE καταρράκτη=waterfall .
      also: V (T P) / P V T
      not: κολυμπούσαμε > κολυμπήσουμε / κολυμπώντας / θα κολυμπήσουμε @past-habit-with(κολυμπούσαμε)
    past-habits.4:
      say: V μαζεύατε=collect+you+IMPERFECT@past-habit-with(μαζεύατε) | O καρτ_ποστάλ=postcard | T [ παλιά=formerly ] ;
      also: (T V) O / O V T
    past-habits.5:
      say: T [ παλιά=formerly ] | S οι=DEFINITE γονείς=parent μου=my | X δεν=not | V κλείδωναν=lock+IMPERFECT@past-habit-with(κλείδωναν) | O την=DEFINITE πόρτα=door [ τους=their ] .
      also:
        - (T S X-V) O / S X V O T / T X V O S
        - T X V S O / X V O (S T)
    start-stop-become.1:
      say: S η=DEFINITE Μία=mia | V άρχισε=start+AORIST@start-stop-with(αρχίζω_να) | Vb να=SUBJUNCTIVE πηγαίνει=go+IMPERFECTIVE | P [ στο=to+DEFINITE ] γυμναστήριο=gym .
      also:
        - V (S Vb-P)
        - V Vb S P
      not: να πηγαίνει > πηγαίνοντας / πηγαίνει @verb-linker(να) / να πήγε @verb-form-after(αρχίζω_να,IMPERFECTIVE)
    start-stop-become.2:
      say: V σταμάτησε=stop-doing+AORIST@start-stop-with(σταματάω_να) | S η=DEFINITE κόρη=daughter σας=your | Vb να=SUBJUNCTIVE βήχει=cough+IMPERFECTIVE | T τη=DEFINITE νύχτα=night ;
      also:
        - S V Vb T / V Vb (S T)
        - S V T Vb / V S T Vb / T S V Vb / S T V Vb
      not: βήχει > βήξει / έβηξε @verb-form-after(σταματάω_να,IMPERFECTIVE) / βήχουν @verb-agrees
    start-stop-become.3:
      say: S η=DEFINITE Νίνα=nina | V θέλει=want | Vb να=SUBJUNCTIVE γίνει=become@become-with(γίνομαι) | C ερευνήτρια=researcher:η_ερευνήτρια | T μετά=after την=DEFINITE αποφοίτηση=graduation .
      also:
        - (T S) V Vb C / S V T Vb C
        - T V (S Vb-C) / V S Vb C T
    start-stop-become.4:
      say: V σταμάτησα=stop-doing+i+AORIST@start-stop-with(σταματάω_να) | Vb να=SUBJUNCTIVE ξυρίζομαι=shave+IMPERFECTIVE | L2 επειδή=because | V2 ήθελα=want+i+IMPERFECT | V2b [ να=SUBJUNCTIVE αφήσω=let@fixed-expression(αφήνω_μούσι) ] | O2 μούσι=beard .
      also: L2 V2 V2b O2 , V Vb
      not: ξυρίζομαι > ξυρίστηκα / ξυριστώ @verb-form-after(σταματάω_να,IMPERFECTIVE) / ξυρίζεται @verb-agrees
    start-stop-become.5:
      say: S το=DEFINITE κλίμα=climate | P σε=in αυτή=this την=DEFINITE περιοχή=region | V γίνεται=become@become-with(γίνομαι) | C πιο=more:πιο ξηρό=dry .
      also: (S P V-C)
    story.1:
      say: T παλιά=formerly | S ο=DEFINITE κύριος_Σίλβα=mr-silva | V χόρευε=dance+IMPERFECT | M με=with τη=DEFINITE γυναίκα=woman>wife του=his | P δίπλα=next-to στο=to+DEFINITE σιντριβάνι=fountain .
    story.2:
      say: L2 αφού=after:αφού | V2 πέθανε=die+AORIST | S2 εκείνη=that>she , | V σταμάτησε=stop-doing+he+AORIST | Vb να=SUBJUNCTIVE πηγαίνει=go | P εκεί=there | L3 και=and | V3 άρχισε=begin+AORIST>become | V3b να=SUBJUNCTIVE νιώθει=feel | O3 μοναξιά=solitude>lonely .
      clauses: 3=main
    story.3:
      say: T μια=one Κυριακή=sunday | S ο=DEFINITE Ομάρ=omar | O τον=he+ACCUSATIVE | V πηγαίνει=take-somewhere | P εκεί=there | L2 και=and | V2 αρχίζει=start | V2b να=SUBJUNCTIVE παίζει=play-music | O2 το=DEFINITE αγαπημένο=favorite της=her τραγούδι=song .
      clauses: 2=main
    story.4:
      say: S η=DEFINITE μικρή=small κόρη=daughter του=DEFINITE+GENITIVE Ομάρ=omar | V αρπάζει=grab | O τα=DEFINITE χέρια=hand του=DEFINITE+GENITIVE κυρίου_Σίλβα=mr-silva | L2 και=and | V2 χορεύουν=dance+they .
      clauses: 2=main
    story.5:
      say: S και=and>also η=DEFINITE γυναίκα=woman>wife μου=my | O με=i+ACCUSATIVE>i+foot | V πατούσε=step-verb+IMPERFECT !
  questions:
    - Πού χόρευαν παλιά ο κύριος Σίλβα και η γυναίκα του; | Δίπλα στο σιντριβάνι. | Πάνω στη γέφυρα. | Στον κήπο τους.
    - Ποια χορεύει τώρα με τον κύριο Σίλβα; | Η κόρη του Ομάρ. | Η γυναίκα του Ομάρ. | Η μητέρα του Ομάρ.

the-news:
  title: Ειδήσεις
  patterns:
    what-was-done:
      name: Λέμε τι έγινε σε κάποιον ή σε κάτι
      shape: S V+ηκε από M
      notes: passive-with(-ηκε) agent-with(από)
      forms:
        - χτύπησε → χτυπήθηκε
        - θα χτίσει → θα χτιστεί
        - ανακάλυψε → ανακαλύφθηκε
    people-in-general:
      name: Λέμε τι κάνει ο κόσμος γενικά
      shape:
        - P V+ουν O
        - V κανείς O
      notes: people-in-general-with(-ουν) people-in-general-with(κανείς)
  sentences:
    what-was-done.1:
      say: S η=DEFINITE παλιά=old γέφυρα=bridge | V χτυπήθηκε=hit+PASSIVE>damage-verb@passive-with(χτυπήθηκε) | M@doer-after-verb από=by@agent-with(από) την=DEFINITE καταιγίδα=storm .
      also: V (S M) / M V S
      not: χτυπήθηκε > ήταν χτυπήθηκε @word-not-needed(ήταν) / χτυπήθηκαν / χτυπήθηκα @verb-agrees
    what-was-done.2:
      say: S δύο=two άντρες=man | V συνελήφθησαν=arrest+PASSIVE@form-of-word(συλλαμβάνω,συνελήφθησαν) | T χθες=yesterday | P στα=at+DEFINITE σύνορα=border .
      also:
        - S V P T / V (S T P) / T (S V) P / T V P S / (T P) (V S) / P V (T S)
        - S T V P / P V S T / P S V T
      not: συνελήφθησαν > συνελήφθη @verb-agrees / ήταν συνελήφθησαν @word-not-needed(ήταν) / ήταν συλλάβει @form-needed(PASSIVE)
    what-was-done.3:
      say: S η=DEFINITE βιβλιοθήκη=library | V θα=FUTURE ξαναχτιστεί=rebuild+PASSIVE@passive-with(ξαναχτιστεί) | T του_χρόνου=next+year .
      also: (S V T)
      not: ξαναχτιστεί > ξαναχτίσει @form-needed(PASSIVE) / ξαναχτίστηκε @tense-matches-time / ξαναχτιστούν @verb-agrees
    what-was-done.4:
      say: S [ μια=INDEFINITE ] σπάνια=rare αράχνη=spider | V ανακαλύφθηκε=discover+PASSIVE@passive-with(ανακαλύφθηκε) | P σε=in [ μια=INDEFINITE ] σπηλιά=cave .
      also:
        - V (S P) / P V S
        - P S V
        - μια αράχνη σπάνια ανακαλύφθηκε σε μια σπηλιά
    what-was-done.5:
      say: X δεν=not | V προειδοποιηθήκαμε=warn+we+PASSIVE@passive-with(προειδοποιηθήκαμε) | M για=about τους=DEFINITE κινδύνους=risk .
      also: M X V
    people-in-general.1:
      say: P στην=in+DEFINITE Ινδία=india | V μαγειρεύουν=cook+they>cook+people@people-in-general-with(μαγειρεύουν) | M με=with πολλά=many διαφορετικά=different μπαχαρικά=spice .
      also:
        - V (M P)
        - M V P
        - στην Ινδία μαγειρεύουν με πολλά μπαχαρικά διαφορετικά
      not: μαγειρεύουν > μαγειρεύοντας / μαγειρέψουν / μαγειρέψει @people-in-general-with(μαγειρεύουν)
    people-in-general.2:
      say: S οι=DEFINITE@definite-for-general άνθρωποι=people | V σπαταλούν=waste | O τεράστιες=huge ποσότητες=amount φαγητού=food+GENITIVE .
      also: V (S O) / O V S
      not: οι άνθρωποι σπαταλούν > οι άνθρωποι σπαταλάει @verb-agrees / τους άνθρωποι σπαταλούν / ο άνθρωποι σπαταλούν @article-agrees
    people-in-general.3:
      say: X δεν=not | V πρέπει=must>should | Vb να=SUBJUNCTIVE πιστεύει=believe | S κανείς=one-general@people-in-general-with(κανείς) | O κάθε=every τίτλο=headline [ ειδήσεων=news:οι_ειδήσεις+GENITIVE ] .
      also:
        - (S X-V) Vb O
        - X V Vb O S
        - δεν πρέπει να πιστεύεις κάθε τίτλο ειδήσεων
      not: πιστεύει > πιστεύουν / πιστεύεις / πιστεύω @verb-agrees
    people-in-general.4:
      say: M πώς=how | V γιορτάζουν=celebrate+they>celebrate+people@people-in-general-with(γιορτάζουν) | T συνήθως=normally | O έναν=INDEFINITE γάμο=wedding | P εδώ=here ;
      also:
        - M V (T O P) / P M V (T O) / T M V (O P) / (P T) M V O
        - M T V (O P)
    people-in-general.5:
      say: P στα=in+DEFINITE παραθαλάσσια=coastal χωριά=village | V τρώνε=eat+they>eat+people@people-in-general-with(τρώνε) | X γενικά=generally | O περισσότερο=more ψάρι=fish .
      also:
        - (P X) V O / (X V) O P / P V O X
        - P V X O / X V P O / V X P O
    story.1:
      say: S ο=DEFINITE κόσμος=people:ο_κόσμος | T σπάνια=rarely | V διαβάζει=read | O τα=DEFINITE σοβαρά=serious άρθρα=article του=DEFINITE+GENITIVE Λέο=leo για=about την=DEFINITE οικονομία=economy .
    story.2:
      say: T μια_μέρα=one-day | V ανεβαίνει=climb+he | P σε=to ένα=INDEFINITE δέντρο=tree | L2 για=so-that | V2 να=SUBJUNCTIVE σώσει=rescue | O2 έναν=INDEFINITE παπαγάλο=parrot | L3 και=and | X3 δεν=not | V3 μπορεί=can | V3b να=SUBJUNCTIVE κατέβει=descend .
      clauses: 3=main
    story.3:
      say: S ο=DEFINITE παπαγάλος=parrot | V πετάει=fly | P στο=to+DEFINITE σπίτι=home του=its , | L2 αλλά=but | S2 ο=DEFINITE Λέο=leo | V2 σώζεται=rescue+PASSIVE | E2@doer-after-verb από=by τους=DEFINITE πυροσβέστες=firefighter .
      clauses: 2=main
    story.4:
      say: T το=DEFINITE επόμενο=next πρωί=morning | S η=DEFINITE φωτογραφία=photo του=his | V τυπώνεται=print+PASSIVE | P σε=in όλες=all>every τις=DEFINITE εφημερίδες=newspaper .
    story.5:
      say: T μετά=after από=after+PART δέκα=ten χρόνια=year | V είμαι=be+i | X επιτέλους=finally | C διασημότητα=celebrity !
  questions:
    - Τι θέμα έχουν τα άρθρα του Λέο; | Την οικονομία. | Τα άγρια ζώα. | Τους διάσημους.
    - Τι γίνεται με τον παπαγάλο; | Πετάει στο σπίτι του. | Τον πιάνουν οι πυροσβέστες. | Μένει στο δέντρο.

guessing:
  title: Εικασίες
  patterns:
    what-may-be:
      name: Λέμε τι μπορεί να ισχύει
      shape:
        - S μπορεί να V
        - S μπορεί να μην V
      notes: possibility-with(μπορεί_να) word-never-changes(μπορεί)
      forms: μπορεί να έχω, μπορεί να έχεις, μπορεί να έχουν
    must-or-seems:
      name: Λέμε τι πρέπει ή τι φαίνεται να ισχύει
      shape:
        - S πρέπει να είναι C
        - S φαίνεται C
      notes: deduction-with(πρέπει_να) seeming-with(φαίνομαι)
  sentences:
    what-may-be.1:
      say: S τα=DEFINITE κλειδιά=key | V μπορεί=may@possibility-with(μπορεί_να) | Vb να=SUBJUNCTIVE είναι=be | P στο=in+DEFINITE σακίδιό=backpack σου=your .
      also: V (S Vb) P / V Vb P S / P V Vb S
      not: μπορεί να > μπορεί @word-needed(να) / μπορεί ότι @verb-linker(να) / μπορούν να @word-never-changes(μπορεί)
    what-may-be.2:
      say: V μπορεί=may@word-never-changes(μπορεί) | Vb να=SUBJUNCTIVE έχετε=have+you+POLITE | O [ μια=INDEFINITE ] ήπια=mild λοίμωξη=infection .
      also: μπορεί να έχετε μια λοίμωξη ήπια
      not: να έχετε > έχετε @word-needed(να) / ότι έχετε @verb-linker(να) / να έχεις @form-matches-listener
    what-may-be.3:
      say: T απόψε=tonight | V μπορεί=may@possibility-with(μπορεί_να) | Vb να=SUBJUNCTIVE έχει=have>exist@existence-with(έχει) | O χιονοθύελλα=snowstorm .
      also: V Vb (O T) / V T Vb O
    what-may-be.4:
      say: X μη=not:μην | V φάτε=eat+you-plural | O εκείνα=that τα=DEFINITE μανιτάρια=mushroom , | L2 [ γιατί=because:γιατί ] | V2 μπορεί=may@possibility-with(μπορεί_να) | V2b να=SUBJUNCTIVE είναι=be+they | C2 δηλητηριώδη=poisonous .
      also: μη φάτε τα μανιτάρια εκείνα, γιατί μπορεί να είναι δηλητηριώδη
    what-may-be.5:
      say: V μπορεί=may@possibility-with(μπορεί_να) | Vb να=SUBJUNCTIVE μη=not:μην@negation-with(μη) φτάσουμε=reach+we | P στο=at+DEFINITE λιμάνι=harbor | T πριν=before [ από=before+PART ] το=DEFINITE ηλιοβασίλεμα=sunset .
      also: V Vb T P / (T V) Vb P / P V Vb T
      not: να μη > να δεν / δεν να @negation-with(μη) / μη να @word-before-word(να,μη)
    must-or-seems.1:
      say: V πρέπει=must-deduction@deduction-with(πρέπει_να) | Vb να=SUBJUNCTIVE είστε=be+you+POLITE | C πολύ=very περήφανη=proud | M για=for>of την=DEFINITE κόρη=daughter σας=your .
      also:
        - M V Vb C / C V Vb M
        - V Vb M C
      not: πρέπει να > πρέπετε να @word-never-changes(πρέπει) / πρέπει @word-needed(να) / πρέπει ότι @verb-linker(να)
    must-or-seems.2:
      say: S η=DEFINITE κυρία_Νόβακ=ms-novak | V φαίνεται=seem@seeming-with(φαίνομαι) | C ικανοποιημένη=satisfied | M με=with την=DEFINITE πρόοδό=progress μου=my .
      also:
        - (V C) (S M) / M S V C
        - V S C M / S V M C
      not: φαίνεται ικανοποιημένη > φαίνεται ικανοποιημένος / φαίνεται ικανοποιημένο @adjective-agrees / φαίνονται ικανοποιημένη @verb-agrees
    must-or-seems.3:
      say: V πρέπει=must-deduction@deduction-with(πρέπει_να) | Vb να=SUBJUNCTIVE υπάρχει=exist | S [ κάποιο=some:κάποιος ] λάθος=mistake | P σε=in αυτούς=this τους=DEFINITE υπολογισμούς=calculation .
      also:
        - P (S V-Vb) / S V Vb P
        - V Vb P S / V P Vb S
    must-or-seems.4:
      say: S οι=DEFINITE τιμές=price | P σε=at αυτό=this το=DEFINITE ξενοδοχείο=hotel | V φαίνονται=seem@seeming-with(φαίνομαι) | C λογικές=reasonable .
      also:
        - (S P V-C) / C V S P
        - P C V S
      not: φαίνονται λογικές > φαίνεται λογικές @verb-agrees / φαίνονται λογικοί / φαίνονται λογική @adjective-agrees
    must-or-seems.5:
      say: S αυτό=this το=DEFINITE βραχιόλι=bracelet | V είναι=be | C πολύ=very φτηνό=cheap , | L2 άρα=so:άρα | V2 πρέπει=must-deduction@deduction-with(πρέπει_να) | V2b να=SUBJUNCTIVE είναι=be | C2 ψεύτικο=fake .
      clauses: 2=main
      also:
        - (S V-C) , L2 (V2-V2b C2)
        - το βραχιόλι αυτό είναι πολύ φτηνό, άρα πρέπει να είναι ψεύτικο
        - C V S , L2 V2 V2b C2
        - είναι πολύ φτηνό το βραχιόλι αυτό, άρα πρέπει να είναι ψεύτικο
    story.1:
      say: S η=DEFINITE Σάρα=sara | V γυρίζει=return:γυρίζω>come | P στο=to+DEFINITE σπίτι=home | L2 και=and | V2 βρίσκει=find | O2 ένα=INDEFINITE παράξενο=strange μαύρο=black αντικείμενο=object | P2 πάνω=on στο=at+DEFINITE τραπέζι=table .
      clauses: 2=main
    story.2:
      say: V σκέφτεται=think:σκέφτομαι+she | L2 ότι=that-clause | V2 μπορεί=may | V2b να=SUBJUNCTIVE είναι=be | C2 μια=INDEFINITE πέτρα=rock | M2 για=for το=DEFINITE μάθημα=lesson του=DEFINITE+GENITIVE Ομάρ=omar σχετικά_με=with-regard-to>about τα=DEFINITE ηφαίστεια=volcano .
      clauses: 2=O
    story.3:
      say: S αυτό=this | V πρέπει=must-deduction | Vb να=SUBJUNCTIVE είναι=be | C ενός=one εκατομμυρίου=million χρόνων=year+GENITIVE !
    story.4:
      say: S ο=DEFINITE Ομάρ=omar | V φαίνεται=seem | C αμήχανος=embarrassed | L2 και=and | V2 βάζει=put | M2 σιωπηλά=silently>quietly | O2 ένα=INDEFINITE κεράκι=candle:το_κεράκι | P2 πάνω=on του=it+GENITIVE .
      clauses: 2=main
    story.5:
      say: S η=DEFINITE Σάρα=sara | O τον=he+ACCUSATIVE | V φιλάει=kiss | L2 και=and | V2 τρώει=eat | M2 γενναία=bravely | O2 ένα=INDEFINITE κομμάτι=piece από=from την=DEFINITE τούρτα=cake των=DEFINITE γενεθλίων=birthday+GENITIVE της=her .
      clauses: 2=main
  questions:
    - Τι νομίζει η Σάρα ότι είναι το αντικείμενο; | Μια πέτρα. | Ένα καπέλο. | Ένα παιχνίδι.
    - Τι είναι στην πραγματικότητα; | Μια τούρτα. | Μια λάμπα. | Ένα καρβέλι ψωμί.

obstacles:
  title: Εμπόδια
  patterns:
    too-or-enough:
      name: Λέμε ότι κάτι είναι υπερβολικό ή αρκετό
      shape:
        - S είναι πολύ C για …
        - S είναι αρκετά C για να V
      notes: too-much-with(πολύ_…_για) enough-with(αρκετά)
      forms: αρκετά μεγάλος, αρκετή υπομονή, αρκετό φαγητό
    against-expectation:
      name: Λέμε ότι κάτι ισχύει παρ' όλα αυτά
      shape:
        - αν και S V , S V
        - S V , παρόλο που V
      notes: although-with(αν_και) although-with(παρόλο_που)
  sentences:
    too-or-enough.1:
      say: S αυτός=this ο=DEFINITE δρόμος=street | V είναι=be | C πολύ=very>too@too-much-with(πολύ_…_για) στενός=narrow | M για=for λεωφορείο=bus .
      also:
        - V C (S M) / M S V C
        - ο δρόμος αυτός είναι πολύ στενός για λεωφορείο
        - C V S M / M V C S / S M V C
        - για λεωφορείο ο δρόμος αυτός είναι πολύ στενός
      not: πολύ > πολύς / πολλή / πολλοί @word-never-changes(πολύ)
    too-or-enough.2:
      say: S το=DEFINITE μαχαίρι=knife | X δεν=not | V είναι=be | C αρκετά=enough@enough-with(αρκετά) κοφτερό=sharp | L2 για=so-that | V2 να=SUBJUNCTIVE κόψει=cut | O2 τον=DEFINITE ανανά=pineapple .
      also:
        - X V (S C) L2 V2 O2
        - L2 V2 O2 , S X V C
        - S X V C V2 O2 ~L2
      not: αρκετά > αρκετό / αρκετή / αρκετός @word-never-changes(αρκετά)
    too-or-enough.3:
      say: X δεν=not | V έχω=have+i | O αρκετή=enough:αρκετός@enough-with(αρκετή) υπομονή=patience | L2 για=so-that | V2 να=SUBJUNCTIVE παίξω=play | O2 σκάκι=chess .
      also:
        - L2 V2 O2 X V O
        - X V O V2 O2 ~L2
        - O X V L2 V2 O2
        - δεν έχω αρκετή υπομονή για σκάκι
      not: αρκετή > αρκετό / αρκετά / αρκετές @word-agrees-with(αρκετή,υπομονή)
    too-or-enough.4:
      say: V υπάρχει=exist | S@existing-thing-after-verb υπερβολικά=too@too-much-with(υπερβολικά) πολύ=much πλαστικό=plastic | P στον=in+DEFINITE ωκεανό=ocean .
      also: (P V) S / S V P
    too-or-enough.5:
      say: V είναι=be | S ο=DEFINITE γιος=son σας=your+POLITE | C αρκετά=enough@enough-with(αρκετά) μεγάλος=big>old | L2 για=so-that | V2 να=SUBJUNCTIVE ταξιδέψει=travel | M2 μόνος=alone [ του=his ] ;
      also:
        - (S V-C) L2 V2 M2
        - V C S L2 V2 M2
        - (V S) C V2 M2 ~L2
    against-expectation.1:
      say: L2 αν_και=although@although-with(αν_και) | S2 το=DEFINITE μονοπάτι=path | V2 ήταν=be+PAST | C2 απότομο=steep , | V φτάσαμε=reach+we+AORIST | P στην=at+DEFINITE κορυφή=top .
      also: L2 V2 C2 S2 , V P / V P , L2 (S2 V2-C2)
      not: αν_και > παρά @word-for-this-sense(αν_και,παρά) / παρόλο @although-with(αν_και) / αν_και να @word-not-needed(να)
    against-expectation.2:
      say: L2 αν_και=although@although-with(αν_και) | V2 [ είναι=be+she ] | C2 ταλαντούχα=talented , | X δεν=not | V έχει=have+she | O πολλή=much αυτοπεποίθηση=confidence .
      also:
        - X V O , L2 V2 C2
        - L2 V2 C2 , O X V
    against-expectation.3:
      say: V αγαπάω=love+i | O το=DEFINITE επάγγελμά=profession μου=my , | L2 παρόλο=although:παρόλο_που@although-with(παρόλο_που) που=although:παρόλο_που+PART | V2 είναι=be | T2 συχνά=often | C2 αγχωτικό=stressful .
      also:
        - V O , L2 (T2 V2-C2) / L2 (V2 T2) C2 , V O
        - L2 V2 C2 T2 , V O
      not: παρόλο που > παρόλο / παρόλο να / παρά που @fixed-expression(παρόλο_που)
    against-expectation.4:
      say: L2 αν_και=although@although-with(αν_και) | V2 μαλώνουν=argue+they | T2 συχνά=often , | V σέβονται=respect-verb+they | O ο_ένας_τον_άλλον=each-other .
      also: L2 T2 V2 , V O / V O , L2 (V2 T2)
      not: αν_και > παρά @word-for-this-sense(αν_και,παρά) / αν_και να @word-not-needed(να) / αν_και που @word-not-needed(που)
    against-expectation.5:
      say: O με=i+ACCUSATIVE | V αναγνώρισε=recognize+he+AORIST , | L2 παρόλο=although:παρόλο_που@although-with(παρόλο_που) που=although:παρόλο_που+PART | V2 φορούσα=wear+i+IMPERFECT | O2 κράνος=helmet .
      also: L2 V2 O2 , O V
    story.1:
      say: S το=DEFINITE εστιατόριο=restaurant του=DEFINITE+GENITIVE Τομ=tom | V είναι=be | C πολύ=very>too μικρό=small | M για=for το=DEFINITE πάρτι=party γενεθλίων=birthday+GENITIVE της=DEFINITE Νίνας=nina+GENITIVE .
    story.2:
      say: L2 αν_και=although | V2 έχει=have+he | O2 αρκετό=enough:αρκετός φαγητό=food | R2 για=for όλους=everyone , | V έχει=have+he | O μόνο=only δώδεκα=twelve καρέκλες=chair .
    story.3:
      say: L2 παρόλο_που=although:παρόλο_που | S2 ο=DEFINITE κύριος_Σίλβα=mr-silva | V2 μισεί=hate | O2 τη=DEFINITE δυνατή=loud μουσική=music , | V προσφέρει=offer+he | M γενναιόδωρα=generously | O τον=DEFINITE κήπο=garden του=his .
    story.4:
      say: T τα=DEFINITE μεσάνυχτα=midnight | S οι=DEFINITE φοιτητές=student | V είναι=be | C πολύ=very>too κουρασμένοι=tired | L2 για=so-that | V2 να=SUBJUNCTIVE χορέψουν=dance | L3 και=and | S3 η=DEFINITE μουσική=music | V3 σταματάει=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone μόνο=only ένα=one τραγούδι=song ακόμα=still>more , | X παρακαλώ=please , | L2 και=and | M2@fragment-alone λίγο=a-little πιο=more:πιο δυνατά=loudly !
      clauses: 2=main
  questions:
    - Τι δεν έχει ο Τομ για όλους; | Καρέκλες. | Φαγητό. | Πιάτα.
    - Ποιος θέλει κι άλλη μουσική τα μεσάνυχτα; | Ο κύριος Σίλβα. | Η Νίνα. | Οι φοιτητές.
