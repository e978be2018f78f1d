understatement:
  title: Σχήμα λιτότητας
  patterns:
    double-negative:
      name: Λέμε ναι αρνούμενοι το αντίθετο
      shape:
        - S δεν είναι α+C
        - δεν μπορώ να πω ότι δεν V
      notes: double-negative
      forms:
        - συνηθισμένο → δεν είναι ασυνήθιστο
        - δυνατό → δεν είναι αδύνατο
    dry-irony:
      name: Μιλάμε με λεπτή ειρωνεία
      shape:
        - S δεν είναι ακριβώς C
        - O δεν το λες και C
        - S κάθε άλλο παρά C είναι
      notes: understatement-with(δεν_είναι_ακριβώς) understatement-with(δεν_το_λες_και)
  sentences:
    double-negative.1:
      say: X δεν=not | V είναι=be | C ασυνήθιστο=unusual@double-negative | V2 να=SUBJUNCTIVE αυξομειώνονται=fluctuate | S2 οι=DEFINITE τιμές=price | T2 αυτή=this την=DEFINITE εποχή=time:η_εποχή [ του=DEFINITE χρόνου=year+GENITIVE ] .
      clauses: 2=S
      also:
        - X V C (V2 S2 T2) / T2 X V C (V2 S2) / S2 X V C V2 T2
        - X V C S2 V2 T2 / V2 S2 T2 X V C
      not: ασυνήθιστο > ασυνήθιστος / ασυνήθιστες / ασυνήθιστη @form-needed(NEUTER)
    double-negative.2:
      say: S η=DEFINITE πρότασή=proposal σας=your | X δεν=not | V στερείται=lack>be+without@double-negative | O αξίας=merit+GENITIVE@verb-takes-case(στερούμαι,GENITIVE) , | L2 αλλά=but | V2 χρειάζεται=need+it | O2 [ έναν=INDEFINITE ] πιο=more:πιο ρεαλιστικό=realistic προϋπολογισμό=budget .
      clauses: 2=main
      also:
        - X V O S , L2 V2 O2
        - η πρότασή σας δεν στερείται αξίας, αλλά χρειάζεται έναν προϋπολογισμό πιο ρεαλιστικό
    double-negative.3:
      say: S η=DEFINITE συμφιλίωση=reconciliation [ μεταξύ=between:μεταξύ ] των=DEFINITE δύο=two οικογενειών=family+GENITIVE | X δεν=not | V είναι=be | C αδύνατη=impossible@double-negative , | T ακόμα_και=even τώρα=now .
      also:
        - T , (S X-V-C) / X V C S , T / S , T , X V C
        - X V C , T , S / S X V , T , C
      not: δεν είναι αδύνατη > όχι είναι αδύνατη / μην είναι αδύνατη @negation-with(δεν) / δεν είναι αδύνατος @adjective-agrees
    double-negative.4:
      say: X δεν=not | V μπορώ=can+i | Vb να=SUBJUNCTIVE πω=say | L2 ότι=that-clause | X2 δεν=not@double-negative | V2 νιώθω=feel+i | O2 [ καμία=none:κανένας ] νοσταλγία=nostalgia για=for τα=DEFINITE φοιτητικά=student:φοιτητικός μου=my χρόνια=year .
      clauses: 2=O
      also: δεν μπορώ να πω ότι δεν νιώθω καμία νοσταλγία για τα φοιτητικά χρόνια μου
      not: ότι δεν > ότι μη / ότι όχι / ότι να μη @negation-with(δεν)
    double-negative.5:
      say: X δεν=not | V αγνοούμε=ignore+we>unaware+we@double-negative | O τους=DEFINITE κινδύνους=risk ενός=INDEFINITE τόσο=so-degree>such επίπονου=arduous ταξιδιού=journey+GENITIVE .
      also: δεν αγνοούμε τους κινδύνους ενός ταξιδιού τόσο επίπονου
    dry-irony.1:
      say: V2 το=DEFINITE@action-as-noun-with(το_να) να=SUBJUNCTIVE χάνεις=lose+you | O2 τρεις=three ομπρέλες=umbrella | T2 σε=in μία=one εβδομάδα=week | X δεν=not>hardly-ironic | V είναι=be | Xb ακριβώς=exactly>hardly-ironic@understatement-with(δεν_είναι_ακριβώς) | C απόδειξη=proof αλάνθαστης=infallible μνήμης=memory+GENITIVE .
      clauses: 2=S
      also: V2 T2 O2 X V Xb C / X V Xb C V2 (O2 T2)
      not: ακριβώς > ακριβός @word-for-this-sense(ακριβώς,ακριβός) / ακριβά @word-for-this-sense(ακριβώς,ακριβά) / μόλις @understatement-with(δεν_είναι_ακριβώς)
    dry-irony.2:
      say: S το=DEFINITE ξενοδοχείο=hotel μας=our , ανάμεσα=between στο=in+DEFINITE αεροδρόμιο=airport και=and τον=DEFINITE αυτοκινητόδρομο=highway , | C κάθε=anything-but@understatement-with(κάθε_άλλο_παρά) άλλο=anything-but+PART παρά=anything-but+PART ήσυχο=quiet>tranquil | V ήταν=be+PAST .
      also: S , V C / C V S
      not: άλλο παρά > άλλο από / άλλο αλλά / παρά άλλο @fixed-expression(κάθε_άλλο_παρά)
    dry-irony.3:
      say: L2 αν=if | V2 κρίνω=judging-by:κρίνω+i | M2 από=from το=DEFINITE μήνυμά=message σου=your , | S η=DEFINITE συντομία=brevity | X δεν=not | V είναι=be | Xb ακριβώς=exactly@understatement-with(δεν_είναι_ακριβώς) | C το=DEFINITE μεγαλύτερο=great-degree+SUPERLATIVE προτέρημά=strong-point σου=your .
      also:
        - S X V Xb C , L2 V2 M2 / S , L2 V2 M2 , X V Xb C
        - L2 V2 M2 , X V Xb C S
      not: ακριβώς > ακριβής / ακριβές @adverb-with(-ως) / ακριβά @word-for-this-sense(ακριβώς,ακριβά)
    dry-irony.4:
      say: O@topic-first δύο=two καρότα=carrot και=and μια=INDEFINITE κρύα=cold πατάτα=potato | X δεν=not>hardly-ironic | V τα=they+NEUTER@pronoun-repeats-noun(τα) λες=say+you>be@understatement-with(δεν_τα_λες_και) | C [ και=and>hardly-ironic ] πλουσιοπάροχο=opulent δείπνο=dinner .
      also:
        - X V C O
        - μια κρύα πατάτα και δύο καρότα δεν τα λες και πλουσιοπάροχο δείπνο
    dry-irony.5:
      say: S η=DEFINITE εξήγησή=explanation της=her , | M@aside-after-phrase γεμάτη=full τεχνική=technical ορολογία=jargon , | C κάθε_άλλο_παρά=anything-but@understatement-with(κάθε_άλλο_παρά) χρήσιμη=helpful | V ήταν=be+PAST | R για=for έναν=INDEFINITE αρχάριο=beginner .
      also:
        - (S , M , / M , S) ((V C) R / R (V C))
        - S , M , C R V
    story.1:
      say: T ύστερα_από=after:ύστερα_από ώρες=hour κοπιαστικής=painstaking δουλειάς=work-noun+GENITIVE , | S ο=DEFINITE Ομάρ=omar | V σέρβιρε=serve+AORIST | R στη=to+DEFINITE Σάρα=sara | O μια=INDEFINITE κατάμαυρη=completely+black τούρτα=cake γενεθλίων=birthday+GENITIVE .
    story.2:
      say: X δεν=not>hardly-ironic | O τη=it+FEMININE | V λες=say+you>be | C και=and>hardly-ironic αριστούργημα=masterpiece , | L2 αλλά=but | P2 στη=in+DEFINITE μέση=middle | X2 δεν=not | V2 είναι=be | C2 εντελώς=completely>entirely άγευστη=without+flavor .
      clauses: 2=main
    story.3:
      say: M αγανακτισμένος=indignant , | S ο=DEFINITE Ομάρ=omar | V προσπάθησε=try+AORIST | Vb να=SUBJUNCTIVE κόψει=cut | O ένα=INDEFINITE κομμάτι=piece>slice , | L2 και=and | S2 το=DEFINITE μαχαίρι=knife | V2 έσπασε=break-intransitive+AORIST .
      clauses: 2=main
    story.4:
      say: T τότε=then | V έφτασε=arrive+AORIST | S ο=DEFINITE Τομ=tom | M με=with μια=INDEFINITE άψογη=impeccable τούρτα=cake , | O2 την_οποία=RELATIVE | S2 η=DEFINITE Σάρα=sara | V2 είχε=PAST_PERFECT παραγγείλει=order | T2 μια=one εβδομάδα=week νωρίτερα=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T ύστερα_από=after:ύστερα_από δέκα=ten χρόνια=year γάμου=marriage+GENITIVE , | X@aside-after-phrase καλέ=good+VOCATIVE>dear μου=my , | S αυτή=this η=DEFINITE συμφορά=calamity | Xb δεν=not | V ήταν=be+PAST | C εντελώς=wholly απρόσμενη=unexpected .
  questions:
    - Τι έγινε όταν ο Ομάρ προσπάθησε να κόψει ένα κομμάτι; | Έσπασε το μαχαίρι. | Έπεσε το πιάτο. | Χτύπησε το δάχτυλό του.
    - Γιατί έφερε τούρτα ο Τομ; | Την είχε παραγγείλει η Σάρα. | Είχε ζητήσει βοήθεια ο Ομάρ. | Είχε περισσέψει στο εστιατόριο.

speeches:
  title: Ομιλίες
  patterns:
    rhetorical-question:
      name: Κάνουμε μια ερώτηση που δεν θέλει απάντηση
      shape:
        - ποιος από εμάς δεν V … ;
        - σε τι ωφελεί S … ;
      notes: rhetorical-question
    balanced-opposites:
      name: Ισορροπούμε δύο αντίθετα
      shape:
        - S V … , αλλά V …
        - V όχι για να V , αλλά για να V
      notes: parallel-halves contrast-with(αλλά)
  sentences:
    rhetorical-question.1:
      say: S ποιος=who@rhetorical-question από=from>among εμάς=we | X δεν=not | V έχει=PERFECT | Vb υποκύψει=succumb | T ποτέ=never | O στον=to+DEFINITE πειρασμό=temptation | V2 να=SUBJUNCTIVE αναβάλει=postpone | O2 μια=INDEFINITE δύσκολη=difficult δουλειά=work-noun>task ;
      clauses: 2=in-O
      also:
        - S (T X-V) Vb O V2 O2
        - S X V T Vb O V2 O2
        - ποιος από εμάς δεν έχει υποκύψει ποτέ στον πειρασμό να αναβάλει μια δουλειά δύσκολη
      not: ποιος από εμάς > όποιος από εμάς @word-for-this-sense(ποιος,όποιος) / ποιος από εμείς @preposition-takes-case(από,ACCUSATIVE) / ποιον από εμάς @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: O τι=what@rhetorical-question | V θα=FUTURE σκεφτούν=think:σκέφτομαι | M για=about εμάς=we | S οι=DEFINITE μελλοντικές_γενιές=posterity , | L2 αν=if | V2 σπαταλήσουμε=squander+we | O2 [ όλα=everything ] | O3 όσα=RELATIVE | V3 κληρονομήσαμε=inherit+we+AORIST ;
      clauses: 3=in-O2
      also:
        - O V S M , L2 V2 O2 O3 V3 / L2 V2 O2 O3 V3 , O V (M S) / S O V M , L2 V2 O2 O3 V3
        - L2 V2 O2 O3 V3 , S O V M
    rhetorical-question.3:
      say: M [ σε=in ] τι=what@rhetorical-question | V ωφελεί=use-benefit:ωφελώ | S το=DEFINITE μεγάλο=great-degree ταλέντο=talent | Mb χωρίς=without την=DEFINITE επιμονή=tenacity | V2 να=SUBJUNCTIVE τελειώσεις=finish+you | O2 τη=DEFINITE δουλειά=work-noun ;
      clauses: 2=in-Mb
      also: Mb V2 O2 , M V S / S M V Mb V2 O2 / S Mb V2 O2 M V
      not: τι ωφελεί > ό,τι ωφελεί @word-for-this-sense(τι,ό\,τι) / τι ωφελούν / τι ωφελώ @verb-agrees
    rhetorical-question.4:
      say: M πώς=how@rhetorical-question | V θα=CONDITIONAL μπορούσα=can+i | Vb να=SUBJUNCTIVE ανεχτώ=condone | O [ μια=INDEFINITE ] τόσο=so-degree>such ανάλγητη=callous συμπεριφορά=behavior | L2 και=and | V2 να=SUBJUNCTIVE λέγομαι=call-name:λέγομαι+self | T2 ακόμα=still>nevertheless | C2 γιατρός=doctor ;
      clauses: 2=main
      also:
        - M V Vb O L2 (T2 V2-C2)
        - πώς θα μπορούσα να ανεχτώ μια συμπεριφορά τόσο ανάλγητη και να λέγομαι ακόμα γιατρός
        - M V Vb O L2 V2 C2 ~T2
      not: πώς > πως @word-for-this-sense(πώς,πως) / όπως @word-for-this-sense(πώς,όπως) / σαν @word-for-this-sense(πώς,σαν)
    rhetorical-question.5:
      say: V πιστεύετε=believe+you-plural | X πραγματικά=really@rhetorical-question | L2 ότι=that-clause | S2 το=DEFINITE καθαρό=clean νερό=water | V2 είναι=be | C2 απλώς=simply>only [ ένα=INDEFINITE ] εμπόρευμα=commodity σαν=like-similar όλα=all>any τα=DEFINITE άλλα=other ;
      clauses: 2=O
      also:
        - X V L2 S2 V2 C2
        - (V X) L2 V2 C2 S2
        - πιστεύετε πραγματικά ότι το καθαρό νερό είναι ένα εμπόρευμα σαν όλα τα άλλα
    balanced-opposites.1:
      say: S η=DEFINITE εμπιστοσύνη=trust-noun | V χτίζεται=build+PASSIVE | T με=with>during τα=DEFINITE χρόνια=year , | L2 αλλά=but@parallel-halves | V2 χάνεται=lose+PASSIVE | T2 σε=in δευτερόλεπτα=second-time .
      clauses: 2=main
      also:
        - S (V T) , L2 (V2 T2)
        - (V T) S , L2 (V2 T2)
      not: χάνεται > χάνει / χάνοντας @form-needed(PASSIVE) / χάνονται @verb-agrees
    balanced-opposites.2:
      say: S η=DEFINITE δόξα=fame | V είναι=be | C θορυβώδης=noisy>loud και=and εφήμερη=ephemeral , | L2 ενώ=whereas@parallel-halves | S2 η=DEFINITE αληθινή=genuine φιλία=friendship | V2 [ είναι=be ] | C2 ήσυχη=quiet και=and διαρκής=lasting .
      also:
        - L2 S V C , S2 V2 C2
        - η δόξα είναι εφήμερη και θορυβώδης, ενώ η αληθινή φιλία είναι διαρκής και ήσυχη
        - η δόξα είναι εφήμερη και θορυβώδης, ενώ η αληθινή φιλία είναι ήσυχη και διαρκής
        - η δόξα είναι θορυβώδης και εφήμερη, ενώ η αληθινή φιλία είναι διαρκής και ήσυχη
    balanced-opposites.3:
      say: V ήρθαμε=come+we+AORIST | L2 όχι=not:όχι@parallel-halves για=so-that | V2 να=SUBJUNCTIVE θρηνήσουμε=lament | O2 το=DEFINITE παρελθόν=past-noun , | L3 αλλά=but-rather για=so-that | V3 να=SUBJUNCTIVE προετοιμαστούμε=prepare:προετοιμάζομαι | M3 για=for το=DEFINITE μέλλον=future .
      clauses: 3=beside-2
      also:
        - ήρθαμε όχι να θρηνήσουμε το παρελθόν, αλλά να προετοιμαστούμε για το μέλλον
        - ήρθαμε για να προετοιμαστούμε για το μέλλον, όχι για να θρηνήσουμε το παρελθόν
      not: όχι > μην / ούτε / χωρίς @fixed-pair(όχι,αλλά)
    balanced-opposites.4:
      say: P στη=in+DEFINITE μοναξιά=solitude@parallel-halves | V έμαθα=learn+i+AORIST | Vb να=SUBJUNCTIVE καταλαβαίνω=understand | O τον=DEFINITE εαυτό=self μου=my | L2 και=and | P2 στη=in+DEFINITE συντροφιά=companionship | V2 [ έμαθα=learn+i+AORIST ] | V2b [ να=SUBJUNCTIVE καταλαβαίνω=understand ] | O2 τους=DEFINITE άλλους=other .
      clauses: 2=main
      also:
        - V Vb O P L2 V2 V2b O2 P2
        - V P Vb O L2 V2 P2 V2b O2
    balanced-opposites.5:
      say: M με=with κάθε=every καινούριο=new φίλο=friend | S οι=DEFINITE λύπες=sorrow μας=our | V λιγοστεύουν=diminish | L2 και=and@parallel-halves | S2 οι=DEFINITE χαρές=joy [ μας=our ] | V2 πληθαίνουν=multiply .
      clauses: 2=main
      also:
        - M (S V) L2 (S2 V2) / S V L2 S2 V2 M / M S2 V2 L2 S V
        - S V M L2 S2 V2 / M V2 S2 L2 V S
      not: πληθαίνουν > πληθαίνει / πληθαίνουμε @verb-agrees / πληθαίνοντας @parallel-halves
    story.1:
      say: S ο=DEFINITE δήμος=town:ο_δήμος | V σκόπευε=plan-verb+IMPERFECT | Vb να=SUBJUNCTIVE κατεδαφίσει=demolish | O την=DEFINITE ερειπωμένη=derelict παλιά=old γέφυρα=bridge , | L2 οπότε=so | S2 ο=DEFINITE κύριος_Σίλβα=mr-silva | V2 σηκώθηκε=stand-up+AORIST | V2b να=SUBJUNCTIVE μιλήσει=speak .
      clauses: 2=main
    story.2:
      say: S ποιος=which από=from εσάς=you-plural | X δεν=not | V έμαθε=learn+AORIST | T ως=as παιδί=child | Vb να=SUBJUNCTIVE ψαρεύει=fish-verb | P από=from εκείνη=that τη=DEFINITE γέφυρα=bridge ;
    story.3:
      say: O μας=we+ACCUSATIVE | V στήριξε=support+it+AORIST | T στα=in+DEFINITE νιάτα=youth μας=our | L2 και=and | V2 οφείλουμε=must:οφείλω+we | V2b να=SUBJUNCTIVE τη=it+FEMININE στηρίξουμε=support | T2 στα=in+DEFINITE γεράματά=old-age της=her>its .
      clauses: 2=main
    story.4:
      say: T μετά=after το=DEFINITE ηχηρό=resounding χειροκρότημα=applause , | S κάποιος=someone | V ρώτησε=ask+AORIST | T2 πόσο_καιρό=how-long | V2 θα=CONDITIONAL έπαιρνε=take-time | V3 να=SUBJUNCTIVE σχεδιαστούν=plan-verb:σχεδιάζω+PASSIVE | S3 οι=DEFINITE επισκευές=repair-noun .
      clauses: 2=O 3=S2
    story.5:
      say: S ο=DEFINITE κύριος_Σίλβα=mr-silva | V έβγαλε=take-out+AORIST>take | P από=from την=DEFINITE τσάντα=bag του=his | O τα=DEFINITE λεπτομερέστατα=detailed+SUPERLATIVE>meticulous σχέδια=technical-drawing | O2 που=RELATIVE | V2 είχε=PAST_PERFECT+he τελειώσει=finish | T2 είκοσι=twenty χρόνια=year νωρίτερα=earlier .
      clauses: 2=in-O
  questions:
    - Τι θύμισε ο κύριος Σίλβα στους ακροατές του; | Πώς έμαθαν να ψαρεύουν. | Πώς πήγαιναν στο σχολείο. | Μια μεγάλη πλημμύρα.
    - Τι είχε στην τσάντα του; | Σχέδια για τις επισκευές. | Φωτογραφίες της γυναίκας του. | Μια πέτρα από τη γέφυρα.

contracts:
  title: Συμβόλαια
  patterns:
    rights-and-duties:
      name: Ορίζουμε δικαιώματα και υποχρεώσεις
      shape:
        - S δικαιούται να V
        - S υποχρεούται να V
        - S οφείλει να V
      notes: formal-right-with(δικαιούται) formal-duty-with(υποχρεούται)
    remote-condition:
      name: Προβλέπουμε μια απίθανη περίπτωση
      shape:
        - σε περίπτωση που S V , S V
        - εάν τυχόν V S , θα V
      notes: remote-condition-with(σε_περίπτωση_που) remote-condition-with(εάν_τυχόν)
  sentences:
    rights-and-duties.1:
      say: S ο=DEFINITE ενοικιαστής=tenant | V δικαιούται=entitled:δικαιούμαι@formal-right-with(δικαιούται) | Vb να=SUBJUNCTIVE χρησιμοποιεί=use | O τον=DEFINITE κήπο=garden | L2 και=and | V2 υποχρεούται=obliged:υποχρεούμαι@formal-duty-with(υποχρεούται) | V2b να=SUBJUNCTIVE τον=it+MASCULINE συντηρεί=maintain .
      clauses: 2=main
      also:
        - ο ενοικιαστής υποχρεούται να συντηρεί τον κήπο και δικαιούται να τον χρησιμοποιεί
        - V S Vb O L2 V2 V2b
      not: δικαιούται > δικαιούνται @verb-agrees / είναι δικαιούται @word-not-needed(είναι) / δικαιώνει @word-for-this-sense(δικαιούται,δικαιώνει)
    rights-and-duties.2:
      say: S όλοι=all οι=DEFINITE υπάλληλοι=employee | V υποχρεούνται=obliged:υποχρεούμαι>require@formal-duty-with(υποχρεούνται) | Vb να=SUBJUNCTIVE τηρούν=adhere | O τους=DEFINITE αυστηρούς=stringent κανόνες=rule ασφαλείας=safety+GENITIVE του=DEFINITE εργαστηρίου=laboratory+GENITIVE .
      also:
        - V S Vb O
        - οι υπάλληλοι υποχρεούνται όλοι να τηρούν τους αυστηρούς κανόνες ασφαλείας του εργαστηρίου
      not: υποχρεούνται να > υποχρεούται να @verb-agrees / υποχρεούνται ότι @verb-linker(να) / υποχρεούνται @word-needed(να)
    rights-and-duties.3:
      say: S το=DEFINITE συμβόλαιο=contract | V ορίζει=stipulate | L2 ότι=that-clause | V2 οφείλουμε=must:οφείλω+we@formal-duty-with(οφείλουμε) | V2b να=SUBJUNCTIVE εξοφλούμε=repay>pay | O2 κάθε=every τιμολόγιο=invoice | T2 εντός=within:εντός@preposition-takes-case(εντός,GENITIVE) τριάντα=thirty ημερών=day:η_ημέρα+GENITIVE .
      clauses: 2=O
      also:
        - S V L2 (T2 V2 V2b / V2 (T2 V2b)) O2
        - V S L2 V2 V2b O2 T2
      not: ημερών > ημέρες / ημέρα / τις ημέρες @preposition-takes-case(εντός,GENITIVE)
    rights-and-duties.4:
      say: M ως=as [ η=DEFINITE ] μοναδική=sole δικαιούχος=beneficiary , | V έχετε=have+you+POLITE | O [ το=DEFINITE ] δικαίωμα=right-entitlement@formal-right-with(έχω_το_δικαίωμα_να) | V2 να=SUBJUNCTIVE αποδεχτείτε=accept:αποδέχομαι ή=or να=SUBJUNCTIVE αποποιηθείτε=refuse:αποποιούμαι | O2 την=DEFINITE κληρονομιά=inheritance .
      clauses: 2=in-O
      also:
        - V O V2 O2 , M / V O , M , V2 O2 / V , M , O V2 O2
        - ως η μοναδική δικαιούχος, έχετε το δικαίωμα να αποποιηθείτε ή να αποδεχτείτε την κληρονομιά
    rights-and-duties.5:
      say: S κάθε=every συμμετέχων=participant | V έχει=have | O δικαίωμα=right-entitlement@formal-right-with(έχω_δικαίωμα) στην=to+DEFINITE ανωνυμία=anonymity , | O2 την_οποία=RELATIVE | S2 οι=DEFINITE ερευνητές=researcher | V2 έχουν=have | O2b καθήκον=duty@formal-duty-with(έχω_καθήκον_να) | V2b να=SUBJUNCTIVE προστατεύουν=protect .
      clauses: 2=in-O
      also:
        - S V O , O2 V2 O2b (S2 V2b)
        - S V O , O2 V2 S2 O2b V2b
    remote-condition.1:
      say: L2 σε_περίπτωση_που=in-case>if@remote-condition-with(σε_περίπτωση_που) | S2 οποιοδήποτε=any συμβαλλόμενο_μέρος=party-contract | X2 δεν=not>fail-to | V2 εκπληρώσει=fulfill+SUBJUNCTIVE | O2 τις=DEFINITE συμβατικές=contractual του=its υποχρεώσεις=obligation , | S η=DEFINITE συμφωνία=agreement | V λύεται=end-verb:λύομαι | T αμέσως=immediately .
      also:
        - S V T L2 S2 X2 V2 O2 / L2 S2 X2 V2 O2 , V T S
        - σε περίπτωση που οποιοδήποτε συμβαλλόμενο μέρος δεν εκπληρώσει τις συμβατικές υποχρεώσεις του, η συμφωνία λύεται αμέσως
        - L2 S2 X2 V2 O2 , S T V / L2 X2 V2 S2 O2 , S V T
        - η συμφωνία λύεται αμέσως σε περίπτωση που οποιοδήποτε συμβαλλόμενο μέρος δεν εκπληρώσει τις συμβατικές υποχρεώσεις του
      not: δεν > μην / όχι / να μην @negation-with(δεν)
    remote-condition.2:
      say: L2 σε_περίπτωση=in-case>if@remote-condition-with(σε_περίπτωση_που) που=in-case+PART | X2 δεν=not>fail-to | V2 εξοφλήσετε=repay+you | T2 εγκαίρως=on-time | O2 το=DEFINITE δάνειο=loan , | V θα=FUTURE προκύψουν=arise>accrue | S πρόσθετοι=additional τόκοι=interest-money .
      also: L2 X2 V2 (T2 O2) , (V S) / (V S) L2 X2 V2 (T2 O2)
      not: που > ότι / να / πού @fixed-expression(σε_περίπτωση_που)
    remote-condition.3:
      say: M στην=in+DEFINITE απίθανη=unlikely περίπτωση=case@remote-condition-with(στην_απίθανη_περίπτωση) διαφωνίας=dispute+GENITIVE , | V θα=FUTURE μεσολαβήσει=mediate | S [ μια=INDEFINITE ] ανεξάρτητη=independent ειδικός=expert .
      also: M , S V / (S V) M
      not: διαφωνίας > διαφωνία / από διαφωνία / διαφωνίες @form-needed(GENITIVE)
    remote-condition.4:
      say: L2 εάν=if:εάν [ τυχόν=perhaps:τυχόν@remote-condition-with(εάν_τυχόν) ] | V2 προκύψει=arise+SUBJUNCTIVE | S2 [ οποιαδήποτε=any ] αμφιβολία=doubt-noun | M2 για=about τη=DEFINITE γνησιότητα=authenticity του=DEFINITE πίνακα=painting+GENITIVE , | V θα=FUTURE επιστρέψουμε=return+we>refund-verb+we | O ολόκληρο=whole το=DEFINITE αντίτιμο=price:το_αντίτιμο .
      also:
        - V O L2 V2 S2 M2 / L2 S2 V2 M2 , V O
        - εάν τυχόν προκύψει οποιαδήποτε αμφιβολία για τη γνησιότητα του πίνακα, θα επιστρέψουμε το αντίτιμο ολόκληρο
        - V O L2 S2 V2 M2 / L2 S2 M2 V2 , V O
    remote-condition.5:
      say: L2 εάν=if:εάν [ τυχόν=perhaps:τυχόν@remote-condition-with(εάν_τυχόν) ] | S2 οι=DEFINITE αγοραστές=buyer | V2 υπαναχωρούσαν=withdraw:υπαναχωρώ+IMPERFECT@past-form-for-unreal | P2 από=from την=DEFINITE πώληση=sale , | V θα=CONDITIONAL έχαναν=forfeit+they | M αμετάκλητα=irrevocably | O την=DEFINITE προκαταβολή=deposit [ τους=their ] .
      also:
        - L2 (S2 V2) P2 , V (M O) / V (M O) L2 (S2 V2) P2 / S2 V (M O) L2 V2 P2 / L2 V2 P2 , S2 V (M O)
        - S2 , L2 V2 P2 , V (M O)
        - εάν οι αγοραστές τυχόν υπαναχωρούσαν από την πώληση, θα έχαναν αμετάκλητα την προκαταβολή τους
    story.1:
      say: L2 πριν=before | V2 αφήσει=leave-behind | O2 τη=DEFINITE γάτα=cat του=his | R2 στη=to+DEFINITE Μία=mia , | S ο=DEFINITE κύριος_Σίλβα=mr-silva | R τής=she+GENITIVE | V έδωσε=hand-verb+AORIST | O ένα=INDEFINITE λεπτομερές=detailed συμβόλαιο=contract .
    story.2:
      say: S η=DEFINITE γάτα=cat | V δικαιούται=entitled:δικαιούμαι | O τον=DEFINITE καναπέ=sofa | L2 και=and | S2 εσείς=you+POLITE | V2 υποχρεούστε=obliged:υποχρεούμαι | V2b να=SUBJUNCTIVE σερβίρετε=serve | O2 πρωινό=breakfast | T2 στις=at+DEFINITE πέντε=five .
      clauses: 2=main
    story.3:
      say: L2 σε_περίπτωση_που=in-case>if | X2 δεν=not>fail-to | V2 ξυπνήσετε=wake-up+you , | S η=DEFINITE γάτα=cat | V θα=FUTURE εκφράσει=express | O το=DEFINITE παράπονό=grievance της=her>its | M χωρίς=without καθυστέρηση=delay .
    story.4:
      say: S η=DEFINITE Μία=mia | V συμμορφώθηκε=comply+AORIST>obey | M ευλαβικά=diligently:ευλαβικά | L2 και=and | T2 για=for μια=one ολόκληρη=whole εβδομάδα=week | X2 δεν=not | V2 άργησε=late:αργώ+she+AORIST | T2b ποτέ=never .
      clauses: 2=main
    story.5:
      say: L2 όταν=when-link | V2 επέστρεψε=return+AORIST | S2 ο=DEFINITE κύριος_Σίλβα=mr-silva , | S οι=DEFINITE κατάπληκτοι=astonished πελάτες=client της=her | O τον=he+ACCUSATIVE | V ικέτεψαν=beg+AORIST | Vb να=SUBJUNCTIVE παρατείνει=prolong | Ob το=DEFINITE συμβόλαιο=contract .
  questions:
    - Τι έπρεπε να κάνει η Μία σύμφωνα με το συμβόλαιο; | Να σερβίρει πρωινό στις πέντε. | Να ποτίζει τον κήπο. | Να τηλεφωνεί κάθε βράδυ.
    - Γιατί ήθελαν οι πελάτες να παραταθεί το συμβόλαιο; | Η Μία ερχόταν επιτέλους στην ώρα της. | Η Μία είχε ρίξει τις τιμές της. | Τους άρεσε να παίζουν με τη γάτα.

research:
  title: Έρευνα
  patterns:
    to-what-extent:
      name: Λέμε σε ποιον βαθμό ισχύει κάτι
      shape:
        - S V κατά πόσο S V O
        - σε ποιον βαθμό V S ;
        - S V στον βαθμό που V
      notes: extent-with(κατά_πόσο) extent-with(στον_βαθμό_που)
    denying-an-inference:
      name: Απορρίπτουμε ένα βιαστικό συμπέρασμα
      shape: το ότι S V δεν σημαίνει ότι V
      notes: deny-inference-with(δεν_σημαίνει_ότι) action-as-noun-with(το_ότι)
  sentences:
    to-what-extent.1:
      say: S η=DEFINITE μελέτη=study-noun | V εξετάζει=examine | M2 κατά=by:κατά>extent@extent-with(κατά_πόσο) πόσο=how-much>extent | S2 η=DEFINITE έλλειψη=lack-noun ύπνου=sleep-noun+GENITIVE | V2 επηρεάζει=affect | O2 τη=DEFINITE γνωστική=cognitive ικανότητα=ability .
      clauses: 2=O
      also:
        - S V M2 V2 (S2 O2)
        - η μελέτη εξετάζει πόσο επηρεάζει η έλλειψη ύπνου τη γνωστική ικανότητα
        - η μελέτη εξετάζει πόσο η έλλειψη ύπνου επηρεάζει τη γνωστική ικανότητα
      not: κατά πόσο > κατά όσο / κατά τόσο / πόσο κατά @fixed-expression(κατά_πόσο)
    to-what-extent.2:
      say: X δεν=not | V ξέρουμε=know+we | T ακόμα=yet | M2 σε=to ποιον=which βαθμό=extent@extent-with(σε_ποιον_βαθμό) | S2 ο=DEFINITE θόρυβος=noise | V2 εμποδίζει=hinder | O2 την=DEFINITE επικοινωνία=communication [ μεταξύ=between:μεταξύ ] των=DEFINITE φαλαινών=whale+GENITIVE .
      clauses: 2=O
      also:
        - (T X-V) M2 (S2 V2 O2 / V2 (S2 O2))
        - M2 (S2 V2) O2 X V T
    to-what-extent.3:
      say: S μια=INDEFINITE υπόθεση=hypothesis | V είναι=be | C χρήσιμη=useful | L2 μόνο=only στον=to+DEFINITE βαθμό=extent@extent-with(στον_βαθμό_που) που=that-clause:που | V2 μπορεί=can | V2b να=SUBJUNCTIVE ελεγχθεί=test-verb+PASSIVE .
      also:
        - L2 V2 V2b (V (S C) / S V C)
        - (V C) S L2 V2 V2b
      not: που > ότι / πού / πόσο @fixed-expression(στον_βαθμό_που)
    to-what-extent.4:
      say: V είχα=PAST_PERFECT+i υποτιμήσει=underestimate | O τον=DEFINITE βαθμό=degree@extent-with(τον_βαθμό_στον_οποίο) | M2 στον_οποίο=to+RELATIVE | S2 οι=DEFINITE δικές=own μου=my προκαταλήψεις=preconception | V2 μπορούσαν=can+IMPERFECT | V2b να=SUBJUNCTIVE διαστρεβλώσουν=skew | O2 τα=DEFINITE αποτελέσματα=result .
      clauses: 2=in-O
      also:
        - V O M2 V2 (S2 V2b-O2)
        - V O M2 V2 V2b S2 O2
        - είχα υποτιμήσει τον βαθμό στον οποίο οι προκαταλήψεις μου μπορούσαν να διαστρεβλώσουν τα αποτελέσματα
      not: στον_οποίο > στην_οποία / ο_οποίος / στις_οποίες @relative-word-form
    to-what-extent.5:
      say: M σε=to ποιον=which βαθμό=extent@extent-with(σε_ποιον_βαθμό) | V εξαρτάται=depend | S η=DEFINITE ακρίβεια=accuracy των=DEFINITE προγνώσεών=forecast+GENITIVE σας=your | O από=from>on [ τα=DEFINITE ] τοπικά=local μετεωρολογικά=meteorological δεδομένα=data ;
      also: (M S) V O / M V O S
    denying-an-inference.1:
      say: S η=DEFINITE συσχέτιση=correlation [ μεταξύ=between:μεταξύ ] δύο=two πραγμάτων=thing+GENITIVE | X δεν=not | V σημαίνει=mean@deny-inference-with(δεν_σημαίνει_ότι) | L2 ότι=that-clause | S2 το=DEFINITE ένα=one | V2 προκαλεί=cause | O2 το=DEFINITE άλλο=other .
      clauses: 2=O
      also: S X V L2 V2 S2 O2
      not: ότι > που / ό,τι / τι @deny-inference-with(δεν_σημαίνει_ότι)
    denying-an-inference.2:
      say: L2 το=DEFINITE@action-as-noun-with(το_ότι) ότι=that-clause>because | S2 ένας=INDEFINITE διαπρεπής=eminent καθηγητής=professor | V2 υποστηρίζει=support:υποστηρίζω | O2 μια=INDEFINITE θεωρία=theory | X δεν=not | V σημαίνει=mean@deny-inference-with(δεν_σημαίνει_ότι) | L3 ότι=that-clause | V3 είναι=be+it | C3 [ και=and>also ] σωστή=correct .
      clauses: 2=S 3=O
      also:
        - το ότι ένας διαπρεπής καθηγητής υποστηρίζει μια θεωρία δεν σημαίνει και ότι είναι σωστή
        - L2 V2 (S2 O2) X V L3 V3 C3
      not: το ότι > η ότι / ο ότι / το τι @action-as-noun-with(το_ότι)
    denying-an-inference.3:
      say: S η=DEFINITE αλλαγή=change-noun | V είναι=be | C σχεδόν=almost ανεπαίσθητη=imperceptible , | L2 αλλά=but | S2 [ αυτό=this ] | X2 δεν=not | V2 συνεπάγεται=follow-logically@deny-inference-with(δεν_συνεπάγεται_ότι) | L3 ότι=that-clause | V3 μπορούμε=can+we | V3b να=SUBJUNCTIVE την=it+FEMININE αγνοήσουμε=ignore .
      clauses: 2=main 3=O2
      also: (V C) S , L2 S2 X2 V2 L3 V3 V3b / S V C , L2 X2 V2 S2 L3 V3 V3b
    denying-an-inference.4:
      say: L2 το=DEFINITE@action-as-noun-with(το_ότι) [ γεγονός=fact ] ότι=that-clause | S2 αυτά=this τα=DEFINITE τεχνουργήματα=artifact | V2 βρέθηκαν=find+PASSIVE | P2 εδώ=here | X δεν=not | V αποδεικνύει=prove@deny-inference-with(δεν_αποδεικνύει_ότι) | L3 ότι=that-clause | V3 φτιάχτηκαν=make+they+PASSIVE | P3 εδώ=here .
      clauses: 2=S 3=O
      also:
        - L2 V2 (P2 S2) X V L3 V3 P3
        - το γεγονός ότι τα τεχνουργήματα αυτά βρέθηκαν εδώ δεν αποδεικνύει ότι φτιάχτηκαν εδώ
        - L2 S2 V2 P2 X V L3 P3 V3
        - το γεγονός ότι βρέθηκαν εδώ τα τεχνουργήματα αυτά δεν αποδεικνύει ότι φτιάχτηκαν εδώ
      not: δεν αποδεικνύει > δεν αποδεικνύουν @verb-agrees / μην αποδεικνύει / όχι αποδεικνύει @negation-with(δεν)
    denying-an-inference.5:
      say: X δεν=not | V μπορεί=can | S κανείς=one-general | Vb να=SUBJUNCTIVE συμπεράνει=conclude@deny-inference-with(δεν_μπορεί_κανείς_να_συμπεράνει) | M από=from τόσο=so-degree>such πενιχρά=meager στοιχεία=evidence | L2 ότι=that-clause | S2 αυτό=this το=DEFINITE πρόσθετο_τροφίμων=food-additive | V2 είναι=be | C2 ακίνδυνο=harmless .
      clauses: 2=O
      also:
        - (S X-V M) Vb L2 S2 V2 C2 / (S X-V-Vb) M L2 S2 V2 C2 / M X V Vb S L2 S2 V2 C2
        - X V S Vb L2 S2 V2 C2 M / S X V Vb L2 S2 V2 C2 M / (M X-V-S-Vb) L2 V2 C2 S2
        - δεν μπορεί κανείς να συμπεράνει από τόσο πενιχρά στοιχεία ότι το πρόσθετο τροφίμων αυτό είναι ακίνδυνο
    story.1:
      say: S η=DEFINITE Νίνα=nina | V μετρούσε=measure+IMPERFECT | M2 σε=to ποιον=which βαθμό=extent | S2 το=DEFINITE χρώμα=color | V2 επηρεάζει=influence-verb | O2 τη=DEFINITE συμπεριφορά=behavior των=DEFINITE μελισσών=bee+GENITIVE .
      clauses: 2=O
    story.2:
      say: S τα=DEFINITE αποτελέσματά=result της=her | V φαίνονταν=seem+IMPERFECT | C ξεκάθαρα=unequivocal , | L2 αφού=because:αφού | S2 σχεδόν=almost όλες=all>every οι=DEFINITE μέλισσες=bee | V2 πετούσαν=fly+IMPERFECT | P2 στα=to+DEFINITE μπλε=blue λουλούδια=flower δίπλα=next-to στον=to+DEFINITE φράχτη=fence της=DEFINITE Σάρας=sara+GENITIVE .
    story.3:
      say: L2 το=DEFINITE>fact ότι=that-clause | V2 μαζεύονται=gather+they | P2 εκεί=there | X δεν=not | V αποδεικνύει=prove | L3 ότι=that-clause | V3 προτιμούν=prefer+they | O3 το=DEFINITE μπλε=blue .
      clauses: 2=S 3=O
    story.4:
      say: V αποδείχτηκε=turn-out+AORIST | L2 ότι=that-clause | S2 η=DEFINITE μικρή=small κόρη=daughter της=DEFINITE Σάρας=sara+GENITIVE | V2 σέρβιρε=serve+IMPERFECT | M2 στα_κρυφά=surreptitiously | O2 ζαχαρόνερο=sugar+water | R2 στις=to+DEFINITE μέλισσες=bee .
      clauses: 2=S
    story.5:
      say: S η=DEFINITE Νίνα=nina | V αναθεώρησε=revise+AORIST | O τη=DEFINITE μεθοδολογία=methodology της=her | L2 και=and | P2 στο=in+DEFINITE δημοσιευμένο=publish:δημοσιεύω+PARTICIPLE άρθρο=article | V2 ευχαρίστησε=thank+AORIST | O2 τη=DEFINITE νεότερη=young+SUPERLATIVE συνάδελφό=colleague της=her .
      clauses: 2=main
  questions:
    - Γιατί μαζεύονταν οι μέλισσες δίπλα στον φράχτη; | Ένα παιδί τούς έδινε ζαχαρόνερο. | Προτιμούσαν τα μπλε λουλούδια. | Εκεί δεν φυσούσε.
    - Ποιον ευχαρίστησε η Νίνα στο άρθρο της; | Την κόρη της Σάρας. | Τον καθηγητή της. | Τον κύριο Σίλβα.

diplomacy:
  title: Διπλωματία
  patterns:
    softened-disagreement:
      name: Διαφωνούμε με ήπιο τρόπο
      shape:
        - αναρωτιέμαι μήπως S V
        - ίσως V , αλλά S V
      notes: soften-with(μήπως) soften-with(ίσως)
    tactful-refusal:
      name: Αρνούμαστε με τακτ
      shape:
        - όσο κι αν V , φοβάμαι ότι V
        - ευχαρίστως θα V , αλλά δυστυχώς S V
      notes: tactful-refusal-with(φοβάμαι_ότι) tactful-refusal-with(δεν_είμαι_σε_θέση_να)
  sentences:
    softened-disagreement.1:
      say: X με_όλο_τον_σεβασμό=with-all-due-respect , | V αναρωτιέμαι=wonder+i | L2 μήπως=whether:μήπως@soften-with(μήπως) | S2 αυτή=this η=DEFINITE τακτική=tactic | V2 είναι=be | C2 κάπως=somewhat αντιπαραγωγική=counterproductive .
      clauses: 2=O
      also:
        - X , V L2 V2 C2 S2 / V , X , L2 S2 V2 C2 / V L2 S2 V2 C2 , X
        - με όλο τον σεβασμό, αναρωτιέμαι μήπως η τακτική αυτή είναι κάπως αντιπαραγωγική
        - X , V L2 V2 S2 C2
      not: μήπως > ότι / που / όπως @indirect-question-with(μήπως)
    softened-disagreement.2:
      say: V καταλαβαίνω=understand+i | O την=DEFINITE αγανάκτησή=frustration σου=your , | L2 αλλά=but | X2 δεν=not | V2 είμαι=be+i | C2 σίγουρος=certain@soften-with(δεν_είμαι_σίγουρος) | L3 ότι=that-clause | V3 ενήργησε=act+he+AORIST | M3 από=from>because-of κακία=malice .
      clauses: 2=main 3=O2
      also: V O , L2 X2 V2 C2 L3 M3 V3
    softened-disagreement.3:
      say: V μπορεί=may@soften-with(μπορεί_να) | X [ κάλλιστα=quite-possibly:κάλλιστα ] | Vb να=SUBJUNCTIVE έχεις_δίκιο=right-person:έχω_δίκιο+you , | L2 αλλά=but | X2 δεν=not | V2 θα=CONDITIONAL μας=we+ACCUSATIVE βοηθούσε=help | M2 περισσότερο=more | S2 ένας=INDEFINITE πιο=more:πιο διαλλακτικός=conciliatory τόνος=tone ;
      clauses: 2=main
      also: (V X) Vb , L2 (S2 X2 V2 M2 / X2 V2 (S2 M2))
      not: μπορεί > μπορούν / μπορώ / μπορούμε @word-never-changes(μπορεί)
    softened-disagreement.4:
      say: S [ εμείς=we ] | V βλέπουμε=see+we | O το=DEFINITE θέμα=matter | M ελαφρώς=slightly@soften-with(ελαφρώς) διαφορετικά=differently , | L2 καθώς=because:καθώς | S2 η=DEFINITE κερδοφορία=profitability | X2 δεν=not | V2 είναι=be | C2 το=DEFINITE μοναδικό=sole μας=our μέλημα=concern .
      also:
        - S V (O M) , L2 (S2 X2-V2) C2 / L2 S2 X2 V2 C2 , S V (O M)
        - S V (O M) , L2 X2 V2 C2 S2
    softened-disagreement.5:
      say: X ίσως=perhaps@soften-with(ίσως) | V κάνω_λάθος=mistaken:κάνω_λάθος+i , | L2 αλλά=but | S2 αυτοί=this οι=DEFINITE αριθμοί=figure-number | X2 δεν=not | V2 φαίνεται=seem | V2b να=SUBJUNCTIVE τεκμηριώνουν=substantiate | O2 τον=DEFINITE ισχυρισμό=claim-noun σας=your .
      clauses: 2=main
      also:
        - X V , L2 X2 V2 S2 V2b O2
        - ίσως κάνω λάθος, αλλά οι αριθμοί αυτοί δεν φαίνεται να τεκμηριώνουν τον ισχυρισμό σας
        - X V , L2 X2 V2 V2b (S2 O2)
      not: να τεκμηριώνουν > τεκμηριώνουν @word-needed(να) / τεκμηριώνοντας @seeming-with(φαίνεται_να) / να τεκμηριώνει @verb-agrees
    tactful-refusal.1:
      say: L2 όσο_κι_αν=no-matter>although | V2 εκτιμώ=appreciate+i | O2 τη=DEFINITE γενναιόδωρη=generous πρότασή=proposition σας=your , | V φοβάμαι=fear-verb+i>regret+i@tactful-refusal-with(φοβάμαι_ότι) | L3 ότι=that-clause | V3 πρέπει=must | V3b να=SUBJUNCTIVE αρνηθώ=decline+i .
      clauses: 3=O
      also: V L3 V3 V3b , L2 V2 O2
      not: ότι > να / τι / ό,τι @tactful-refusal-with(φοβάμαι_ότι)
    tactful-refusal.2:
      say: V λυπούμαστε=regret+we | L2 που=that-clause:που | X2 δεν=not | V2 είμαστε=be+we | C2 σε=in θέση=place:η_θέση>able@tactful-refusal-with(δεν_είμαστε_σε_θέση_να) | V2b να=SUBJUNCTIVE επιχορηγήσουμε=subsidize | O2 το=DEFINITE φεστιβάλ=festival σας=your | T2 φέτος=this+year .
      clauses: 2=O
      also:
        - V L2 (T2 X2-V2-C2) V2b O2 / V L2 X2 V2 (T2 C2-V2b) O2 / T2 V L2 X2 V2 C2 V2b O2
        - V L2 X2 V2 C2 V2b T2 O2
      not: σε θέση > με θέση / σε θέσης / από θέση @fixed-expression(είμαι_σε_θέση_να)
    tactful-refusal.3:
      say: O με=i+ACCUSATIVE | V συγκινεί=touched:συγκινώ | S η=DEFINITE εμπιστοσύνη=trust-noun σας=your , | L2 αλλά=but | V2 θα=CONDITIONAL προτιμούσα=prefer+i@soften-with(θα_προτιμούσα) | V2b να=SUBJUNCTIVE μην=not:μην αναλάβω=act:αναλαμβάνω | O2 ρόλο=as:ο_ρόλος μεσολαβητή=intermediary+GENITIVE .
      clauses: 2=main
      also: S O V , L2 V2 V2b O2
      not: να μην > να χωρίς / να όχι @negation-with(μην) / μην να @word-before-word(να,μην)
    tactful-refusal.4:
      say: M ευχαρίστως=gladly | V θα=CONDITIONAL αναλάμβανα=take:αναλαμβάνω+i>edit+i | O την=DEFINITE επιμέλεια=edit:η_επιμέλεια της=DEFINITE ανθολογίας=anthology+GENITIVE , | L2 αλλά=but | X2 δυστυχώς=unfortunately@tactful-refusal-with(δυστυχώς) | S2 το=DEFINITE πρόγραμμά=schedule μου=my | V2 είναι=be | C2 γεμάτο=full .
      clauses: 2=main
      also: (M V O / V (M O)) , L2 (X2 (S2 V2-C2) / S2 (X2 V2) C2 / S2 V2 C2 X2)
    tactful-refusal.5:
      say: L2 αν_και=although | X2 δεν=not | V2 είμαστε=be+we | C2 αντίθετοι=averse | M2 σε=to [ μια=INDEFINITE ] μελλοντική=future-adj συνεργασία=collaboration , | X δυστυχώς=unfortunately@tactful-refusal-with(δυστυχώς) | Xb δεν=not | V μπορούμε=can+we | Vb να=SUBJUNCTIVE δεχτούμε=accept | O αυτούς=this τους=DEFINITE όρους=terms .
      also:
        - L2 X2 V2 C2 M2 , Xb V (X Vb-O) / (X Xb-V) Vb O , L2 X2 V2 C2 M2
        - αν και δεν είμαστε αντίθετοι σε μια μελλοντική συνεργασία, δυστυχώς δεν μπορούμε να δεχτούμε τους όρους αυτούς
        - L2 X2 V2 C2 M2 , Xb V Vb X O
        - αν και δεν είμαστε αντίθετοι σε μια συνεργασία μελλοντική, δυστυχώς δεν μπορούμε να δεχτούμε αυτούς τους όρους
    story.1:
      say: S ο=DEFINITE Ομάρ=omar , | S2 που=RELATIVE | V2 θεωρούσε=consider-regard+IMPERFECT | O2 τον=DEFINITE εαυτό=self του=his | C2 βιρτουόζο=virtuoso της=DEFINITE κιθάρας=guitar+GENITIVE , | V προσφέρθηκε=offer:προσφέρομαι+AORIST | Vb να=SUBJUNCTIVE παίζει=play-music | T κάθε=every βράδυ=evening | P στο=in+DEFINITE εστιατόριο=restaurant του=DEFINITE+GENITIVE Τομ=tom .
      clauses: 2=in-S
    story.2:
      say: L2 όσο_κι_αν=no-matter>although | V2 εκτιμώ=value-verb+i | O2 την=DEFINITE προσφορά=offer-noun σου=your , | X δεν=not | V θα=CONDITIONAL μπορούσα=can+i | Vb να=SUBJUNCTIVE στερήσω=deprive | R από=from την=DEFINITE οικογένειά=family σου=your | O τη=DEFINITE συντροφιά=companionship σου=your .
    story.3:
      say: C πολύ=very ευγενικό=thoughtful εκ_μέρους=from:εκ_μέρους σου=you , | L2 αλλά=but | X2 ίσως=perhaps | V2 υπερεκτιμάς=overestimate+you | M2 ελαφρώς=slightly | O2 τη=DEFINITE θυσία=sacrifice μας=our .
      clauses: 2=main
    story.4:
      say: S ο=DEFINITE Τομ=tom | V ομολόγησε=confess+AORIST | T τελικά=eventually>finally | L2 ότι=that-clause | S2 τα=DEFINITE μελαγχολικά=melancholy τραγούδια=song του=DEFINITE+GENITIVE Ομάρ=omar | V2 είχαν=PAST_PERFECT κάνει=do>CAUSATIVE | T2 κάποτε=once-formerly>once | O2 δύο=two πελάτες=customer | V2b να=SUBJUNCTIVE κλάψουν=cry .
      clauses: 2=O
    story.5:
      say: T τώρα=now | S ο=DEFINITE Ομάρ=omar | V παίζει=play-music | Tb μόνο=only στο=at+DEFINITE κλείσιμο=closing-time , | L2 και=and | S2 οι=DEFINITE πελάτες=customer>guest | V2 σκορπίζουν=disperse | T2 μέσα_σε=within λίγα=few λεπτά=minute .
      clauses: 2=main
  questions:
    - Γιατί αρνήθηκε στην αρχή ο Τομ; | Τα τραγούδια του Ομάρ είχαν κάνει πελάτες να κλάψουν. | Ο Ομάρ ζητούσε πολλά χρήματα. | Το εστιατόριο ήταν πολύ μικρό.
    - Πότε παίζει τώρα ο Ομάρ; | Στο κλείσιμο. | Το μεσημέρι. | Μόνο σε γενέθλια.

literature:
  title: Λογοτεχνία
  patterns:
    setting-a-scene:
      name: Στήνουμε το σκηνικό
      shape:
        - P V S
        - S V P και S V P
      notes: place-first verb-before-new-subject imperfective-for-ongoing
      forms:
        - λαμπυρίζει → λαμπύριζε
        - αντηχεί → αντηχούσε
    foreshadowing:
      name: Προϊδεάζουμε για όσα θα έρθουν
      shape:
        - πού να ήξερε ότι S θα V
        - S έμελλε να V
      notes: foreshadow-with(έμελλε_να) foreshadow-with(θα_άλλαζε)
  sentences:
    setting-a-scene.1:
      say: S η=DEFINITE λίμνη=lake | V λαμπύριζε=shimmer+IMPERFECT@imperfective-for-ongoing | P στο=in+DEFINITE φεγγαρόφωτο=moonlight | L2 και=and | S2 μια=INDEFINITE μακρινή=distant καμπάνα=bell | V2 αντηχούσε=echo-verb+IMPERFECT | P2 στην=in+DEFINITE>through κοιλάδα=valley .
      clauses: 2=main
      also:
        - (S V P / P (S V) / V S P) L2 (S2 V2 P2 / P2 (S2 V2))
        - S2 V2 P2 L2 S V P
        - η λίμνη λαμπύριζε στο φεγγαρόφωτο και μια καμπάνα μακρινή αντηχούσε στην κοιλάδα
      not: αντηχούσε > αντηχήσει / αντηχώντας @form-needed(IMPERFECT) / αντηχούσαν @verb-agrees
    setting-a-scene.2:
      say: P στην=at+DEFINITE άκρη=end:η_άκρη του=DEFINITE περιβολιού=orchard+GENITIVE | V@verb-before-new-subject έστεκε=stand:στέκω+IMPERFECT@literary-form(έστεκε) | S@new-subject-last ένα=INDEFINITE λιτό=austere σπίτι=house με=with [ μια=INDEFINITE ] ξεχαρβαλωμένη=rickety ξύλινη=wooden σκάλα=staircase .
      also:
        - S V P
        - στην άκρη του περιβολιού έστεκε ένα λιτό σπίτι με μια ξύλινη ξεχαρβαλωμένη σκάλα
        - V (P S)
        - στην άκρη του περιβολιού έστεκε ένα σπίτι λιτό, με μια ξεχαρβαλωμένη ξύλινη σκάλα
      not: έστεκε > έστεκαν @verb-agrees / σταθεί / στέκοντας @form-needed(IMPERFECT)
    setting-a-scene.3:
      say: P έξω=outside-adv | V@verb-before-new-subject λυσσομανούσε=blow:λυσσομανάω+IMPERFECT@literary-form(λυσσομανούσε) | S [ η=DEFINITE ] θύελλα=gale , | L2 ενώ=while | P2 μέσα=inside-adv | S2 οι=DEFINITE ταξιδιώτες=traveler | V2 στριμώχνονταν=huddle+IMPERFECT | P2b γύρω=around από=around+PART ένα=INDEFINITE κερί=candle | S3 που=RELATIVE | V3 τρεμόπαιζε=flicker+IMPERFECT .
      clauses: 3=in-P2b
      also:
        - (P V S) , L2 (P2 S2) V2 P2b S3 V3 / L2 P (V S) , (P2 S2) V2 P2b S3 V3
        - P V S , L2 P2 V2 S2 P2b S3 V3 / P V S , L2 S2 V2 P2 P2b S3 V3
    setting-a-scene.4:
      say: P ψηλά=high-adv>high πάνω_από=over την=DEFINITE κοιμισμένη=asleep>sleep πόλη=town , | S μια=INDEFINITE μοναχική=solitary κουκουβάγια=owl | V κούρνιαζε=perch+IMPERFECT@imperfective-for-ongoing | Pb σε=at>on ένα=INDEFINITE περίτεχνο=ornate σιδερένιο=iron:σιδερένιος μπαλκόνι=balcony .
      also:
        - P , Pb , (V S) / S V Pb , P / P V (S Pb) / Pb , P , (V S) / S V P , Pb
        - ψηλά πάνω από την κοιμισμένη πόλη, μια μοναχική κουκουβάγια κούρνιαζε σε ένα σιδερένιο περίτεχνο μπαλκόνι
        - S , P , V Pb
    setting-a-scene.5:
      say: S η=DEFINITE παλίρροια=tide | V υποχωρούσε=ebb+IMPERFECT@imperfective-for-ongoing | L2 και=and | S2 το=DEFINITE άδειο=empty λιμάνι=harbor | V2 μύριζε=smell+IMPERFECT | O2 αλμύρα=salt:η_αλμύρα .
      clauses: 2=main
      also: (S V) L2 (S2 V2-O2) / S2 V2 O2 L2 S V
      not: υποχωρούσε > υποχωρήσει / ήταν υποχωρώντας @form-needed(IMPERFECT) / υποχωρούσαν @verb-agrees
    foreshadowing.1:
      say: X@particle-first(πού) πού=where>not@fixed-expression(πού_να_ήξερε) | V να=SUBJUNCTIVE ήξερε=know+she+PAST | L2 ότι=that-clause | S2 αυτή=this η=DEFINITE ασήμαντη_λεπτομέρεια=trifle | V2 θα=CONDITIONAL@foreshadow-with(θα_άλλαζε) άλλαζε=change | O2 την=DEFINITE πορεία=course-direction της=DEFINITE ζωής=life+GENITIVE της=her .
      clauses: 2=O
      also:
        - πού να ήξερε ότι η ασήμαντη λεπτομέρεια αυτή θα άλλαζε την πορεία της ζωής της
        - X V L2 V2 (S2 O2)
      not: πού να > που να / όπου να / να πού @fixed-expression(πού_να_ήξερε)
    foreshadowing.2:
      say: T χρόνια=year αργότερα=later | V θα=CONDITIONAL@foreshadow-with(θα_θυμόταν) θυμόταν=remember+he | O το=DEFINITE αινιγματικό=inscrutable της=her χαμόγελο=smile-noun | L2 και=and | V2 θα=CONDITIONAL καταλάβαινε=understand | T2 επιτέλους=finally | O2 το=DEFINITE νόημά=meaning του=its .
      clauses: 2=main
      also: (T V O / V (T O)) L2 (T2 V2 O2 / V2 (T2 O2))
    foreshadowing.3:
      say: S κανείς=nobody μας=we | X δεν=not | V υποψιαζόταν=suspect+IMPERFECT | T τότε=at-that-time | L2 ότι=that-clause | S2 η=DEFINITE απαλή=gentle βροχή=rain | V2 προμήνυε=herald+IMPERFECT@foreshadow-with(προμήνυε) | O2 την=DEFINITE πλημμύρα=flood του=DEFINITE αιώνα=century+GENITIVE .
      clauses: 2=O
      also: (S X-V T) L2 S2 V2 O2
      not: δεν υποψιαζόταν > υποψιαζόταν @negative-concord(κανείς) / μην υποψιαζόταν @negation-with(δεν) / δεν υποψιαστεί @form-needed(IMPERFECT)
    foreshadowing.4:
      say: V έμελλε=about-to:μέλλει@foreshadow-with(έμελλε_να) | Vb να=SUBJUNCTIVE είναι=be+it | C το=DEFINITE τελευταίο=last τους=their καλοκαίρι=summer μαζί=together | T πριν=before [ από=before+PART ] τη=DEFINITE ρήξη=rift ανάμεσα=between στις=in+DEFINITE οικογένειές=family τους=their .
      also:
        - T , V Vb C
        - έμελλε να είναι το τελευταίο καλοκαίρι τους μαζί πριν από τη ρήξη ανάμεσα στις οικογένειές τους
        - C V Vb T
      not: έμελλε να > έμελλε @word-needed(να) / έμελλε θα / έμελλε ότι @foreshadow-with(έμελλε_να)
    foreshadowing.5:
      say: S ο=DEFINITE χρόνος=time | V έμελλε=about-to:μέλλει@foreshadow-with(έμελλε_να) | T τελικά=eventually | Vb να=SUBJUNCTIVE με=i+ACCUSATIVE δικαιώσει=vindicate , | L2 αλλά=but | T2 εκείνο=that το=DEFINITE βράδυ=evening | S2 η=DEFINITE προειδοποίησή=warning μου=my | V2 αντιμετωπίστηκε=receive:αντιμετωπίζω+PASSIVE | M2 με=with χλευασμό=derision .
      clauses: 2=main
      also:
        - (S V (T Vb) / (S T) V Vb) , L2 ((T2 S2) V2 M2 / S2 V2 (T2 M2))
        - S V Vb T , L2 (T2 S2) V2 M2
    story.1:
      say: S ομίχλη=fog | V απλωνόταν=lie:απλώνομαι+IMPERFECT | P πάνω_από=over το=DEFINITE ποτάμι=river | L2 και=and | S2 μια=INDEFINITE θλιμμένη=forlorn φιγούρα=figure-person | V2 καθόταν=sit+IMPERFECT | V3 περιμένοντας=wait+CONVERB | O3 το=DEFINITE τελευταίο=last λεωφορείο=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V ήταν=be+it+PAST | C ο=DEFINITE Λέο=leo , | S2 που=RELATIVE | V2 συλλογιζόταν=brood+IMPERFECT | O2 το=DEFINITE μυθιστόρημα=novel | O3 το_οποίο=RELATIVE | V3 είχαν=PAST_PERFECT | T3 ήδη=already | V3b απορρίψει=reject | S3 εννιά=nine εκδότες=publisher .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: V άφησε=leave-behind+he+AORIST | O το=DEFINITE χειρόγραφο=manuscript | P στο=at+DEFINITE>on παγκάκι=bench , | L2 χωρίς=without>not | V2 να=SUBJUNCTIVE ξέρει=know | L3 ότι=that-clause | V3 θα=CONDITIONAL επέστρεφε=return+it | P3 στα=to+DEFINITE χέρια=hand του=his | T3 μέσα_σε=within μια=one εβδομάδα=week .
      clauses: 3=O2
    story.4:
      say: S ο=DEFINITE οδηγός=driver του=DEFINITE λεωφορείου=bus+GENITIVE | O το=it | V βρήκε=find+AORIST , | O2 το=it | V2 διάβασε=read+AORIST | T2 μέσα_σε_μια_νύχτα=overnight | L3 και=and | O3 το=it | V3 έδωσε=hand-verb+AORIST | R3 στην=to+DEFINITE κόρη=daughter του=his , | S4 που=RELATIVE | V4 ήταν=be+PAST | C4 επιμελήτρια_εκδόσεων=editor:η_επιμελήτρια_εκδόσεων .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S το=DEFINITE χειρόγραφο=manuscript>it | V επέστρεψε=return+AORIST | M με=with ένα=INDEFINITE συμβόλαιο=contract και=and ένα=INDEFINITE σημείωμα=note του=DEFINITE οδηγού=driver+GENITIVE , | S2 που=RELATIVE | V2 απαιτούσε=demand+IMPERFECT | O2 συνέχεια=sequel .
      clauses: 2=in-M
  questions:
    - Πού άφησε ο Λέο το χειρόγραφό του; | Σε ένα παγκάκι. | Στο λεωφορείο. | Στη βιβλιοθήκη.
    - Ποια ήταν η επιμελήτρια; | Η κόρη του οδηγού. | Η γυναίκα του οδηγού. | Μια φίλη της Μίας.

layers:
  title: Πολλαπλά επίπεδα
  patterns:
    nested-clauses:
      name: Μια σκέψη μέσα σε μια άλλη
      shape: V ότι S που V … V O
      notes: nested-clauses that-clause-with(ότι) relative-with(που)
    the-aside:
      name: Παρεμβάλλουμε ένα σχόλιο
      shape:
        - S , πρέπει να πούμε , V
        - S , όπως V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V υποψιάζομαι=suspect+i | L2 ότι=that-clause | S2 ο=DEFINITE άνθρωπος=person>man | S3 που=RELATIVE@nested-clauses | R3 μας=we+GENITIVE | V3 πούλησε=sell+AORIST | O3 αυτό=this το=DEFINITE παλαιό=antique ρολόι=clock | V2 επινόησε=fabricate+AORIST | O2 ολόκληρη=whole την=DEFINITE ιστορία=story της=DEFINITE προέλευσής=origin+GENITIVE του=its .
      clauses: 2=O 3=in-S2
      also:
        - S2 S3 R3 V3 O3 V L2 V2 O2
        - υποψιάζομαι ότι ο άνθρωπος που μας πούλησε το παλαιό αυτό ρολόι επινόησε ολόκληρη την ιστορία της προέλευσής του
        - υποψιάζομαι ότι ο άνθρωπος που μας πούλησε το παλαιό ρολόι αυτό επινόησε ολόκληρη την ιστορία της προέλευσής του
      not: που > ότι @word-for-this-sense(που,ότι) / ποιος @word-for-this-sense(που,ποιος) / οποίος @relative-with(που)
    nested-clauses.2:
      say: S η=DEFINITE επιμελήτρια=curator:η_επιμελήτρια | V παραδέχτηκε=admit+AORIST | L2 ότι=that-clause | S2 το=DEFINITE βάζο=vase | O3 που=RELATIVE@nested-clauses | V3 είχε=PAST_PERFECT αγοράσει=buy | S3 το=DEFINITE μουσείο=museum | V2 ήταν=be+PAST | C2 αντίγραφο=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 O3 S3 V3 V2 C2 / S V L2 V2 C2 S2 O3 (V3 S3)
        - V S L2 S2 O3 V3 S3 V2 C2
      not: βάζο που > βάζο @word-needed(που) / βάζο ότι @word-for-this-sense(που,ότι) / βάζο ποιο @word-for-this-sense(που,ποιο)
    nested-clauses.3:
      say: V ξέρεις=know+you | L2 αν=whether | S2 οι=DEFINITE οδηγοί=driver | L3 των_οποίων=whose-link+PLURAL@nested-clauses | S3 τα=DEFINITE φορτηγά=truck | V3 συγκρούστηκαν=collide+AORIST | T3 χθες=yesterday | V2 είναι=be | T2 ακόμα=still | P2 στο=in+DEFINITE νοσοκομείο=hospital ;
      clauses: 2=O 3=in-S2
      also:
        - V L2 S2 (L3 S3) (V3 T3) V2 (T2 P2) / V L2 V2 T2 P2 S2 (L3 S3) V3 T3
        - V L2 S2 (L3 S3) V3 T3 T2 V2 P2 / V L2 S2 L3 V3 (T3 S3) V2 T2 P2
      not: των_οποίων > οι_οποίοι / τα_οποία / του_οποίου @relative-word-form
    nested-clauses.4:
      say: V χαίρομαι=glad:χαίρομαι+i | L2 που=that-clause:που | S2 το=DEFINITE κεφάλαιο=chapter | O3 το_οποίο=RELATIVE@nested-clauses | S3 η=DEFINITE επιμελήτριά=editor:η_επιμελήτρια μου=my | V3 θεωρούσε=consider-regard+IMPERFECT | C3 περιττό=superfluous | V2 έγινε=become+AORIST | C2 [ το=DEFINITE ] αγαπημένο=favorite των=DEFINITE αναγνωστών=reader+GENITIVE .
      clauses: 2=O 3=in-S2
      also: V L2 S2 O3 V3 (S3 C3) V2 C2
    nested-clauses.5:
      say: S οι=DEFINITE γιατροί=doctor | V προειδοποιούν=warn | L2 ότι=that-clause | S2 οι=DEFINITE άνθρωποι=people | S3 που=RELATIVE@nested-clauses | V3 κοιμούνται=sleep | M3 πολύ=very>too λίγο=little-amount | V2 είναι=be | C2 πιο=more:πιο επιρρεπείς=prone | M2 σε=to λοιμώξεις=infection .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 (V2 C2-M2) S2 S3 V3 M3
        - V S L2 S2 S3 V3 M3 V2 C2 M2
    the-aside.1:
      say: S η=DEFINITE απόφαση=decision , | X@aside-after-phrase πρέπει=must@extra-information να=SUBJUNCTIVE πούμε=say+we , | V πάρθηκε=take+PASSIVE>make | M υπερβολικά=too γρήγορα=quickly και=and χωρίς=without [ καμία=any:κανένας ] διαβούλευση=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - η απόφαση, πρέπει να πούμε, πάρθηκε χωρίς καμία διαβούλευση και υπερβολικά γρήγορα
      not: πρέπει να πούμε > πρέπει πούμε @word-needed(να) / πρέπουμε να πούμε @word-never-changes(πρέπει) / πρέπει ότι πούμε @verb-linker(να)
    the-aside.2:
      say: S ο=DEFINITE μεγάλος=big>older-brother μου=my αδερφός=older-brother , | S2 ο_οποίος=RELATIVE | X2 παρεμπιπτόντως=incidentally@extra-information | V2 απεχθάνεται=abhor | O2 τους=DEFINITE μακροσκελείς=long:μακροσκελής λόγους=speech , | V μίλησε=speak+AORIST | T [ για=for-duration ] σχεδόν=almost δύο=two ώρες=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2 X2 O2 , V T
        - ο μεγάλος αδερφός μου, ο οποίος παρεμπιπτόντως απεχθάνεται τους μακροσκελείς λόγους, μίλησε για σχεδόν δύο ώρες
        - ο μεγάλος μου αδερφός, ο οποίος παρεμπιπτόντως απεχθάνεται τους μακροσκελείς λόγους, μίλησε σχεδόν για δύο ώρες
        - ο μεγάλος μου αδερφός, ο οποίος παρεμπιπτόντως απεχθάνεται τους μακροσκελείς λόγους, μίλησε για δύο ώρες σχεδόν
        - S , S2 V2 O2 X2 , V T
    the-aside.3:
      say: S ο=DEFINITE ορεινός=mountain:ορεινός δρόμος=road , | X@aside-after-phrase όπως=just-as>as@extra-information μάλλον=probably θυμάστε=remember+you , | V φημίζεται=notoriously:φημίζομαι>be+notoriously | C ως=as επικίνδυνος=dangerous>treacherous | T τον=DEFINITE χειμώνα=winter .
      also:
        - X , (S T V-C) / S V C T , X / S V , X , C T / S , X , T V C / T S , X , V C
        - S , X , V T C
        - ο ορεινός δρόμος, όπως θυμάστε μάλλον, φημίζεται ως επικίνδυνος τον χειμώνα
      not: όπως > πώς @word-for-this-sense(όπως,πώς) / σαν @word-for-this-sense(όπως,σαν) / ότι @word-for-this-sense(όπως,ότι)
    the-aside.4:
      say: S η=DEFINITE ομοιότητά=resemblance της=her με=with τη=DEFINITE μητέρα=mother της=her , | X@aside-after-phrase [ και=and ] δεν=not υπερβάλλω=exaggerate+i@extra-information , | V είναι=be | C πραγματικά=really ανατριχιαστική=uncanny:ανατριχιαστικός .
      also:
        - S V , X , C / S V C , X / V C S , X
        - X , S V C
    the-aside.5:
      say: S η=DEFINITE μέθοδός=method μας=our , | L2 αν=if@extra-information | V2 μπορεί=can | S2 κανείς=one-general | V2b να=SUBJUNCTIVE την=it+FEMININE πει=say>call-name | C2 μέθοδο=method , | V ήταν=be+PAST | C μάλλον=rather πρόχειρη=haphazard | T στην_αρχή=at-first .
      also:
        - S , L2 (V2 (S2 V2b) C2 / S2 V2 V2b C2) , (T V C / V (T C)) / T S , L2 V2 (S2 V2b) C2 , V C / S V (C T) , L2 V2 (S2 V2b) C2
        - S , L2 V2 V2b C2 S2 , (T V C / V (T C))
      not: την πει > το πει / τον πει @noun-gender(μέθοδος,FEMININE) / πει την @pronoun-before-verb
    story.1:
      say: S ο=DEFINITE Λέο=leo | V φοβόταν=fear-verb+IMPERFECT | L2 ότι=that-clause | S2 οι=DEFINITE φίλοι=friend | S3 που=RELATIVE | V3 είχαν=PAST_PERFECT εμπνεύσει=inspire | O3 τους=DEFINITE χαρακτήρες=character-story του=his | V2 θα=CONDITIONAL ενοχλούνταν=resent | M2 από=by τα=DEFINITE πορτρέτα=portrait τους=their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S το=DEFINITE μυθιστόρημα=novel , | X@aside-after-phrase ας=JUSSIVE>must το=it παραδεχτούμε=admit+we , | V περιέγραφε=describe+IMPERFECT | M λεπτομερώς=in-detail | O όλες=all τις=DEFINITE ιδιορρυθμίες=idiosyncrasy τους=their .
    story.3:
      say: X@comment-first προς=toward>to μεγάλη=big του=his ταραχή=consternation , | S η=DEFINITE κυρία_Νόβακ=ms-novak , | Sb@aside-after-phrase το=DEFINITE πρότυπο=model-original της=DEFINITE υπεροπτικής=haughty του=his βασίλισσας=queen+GENITIVE , | V ζήτησε=ask-request+AORIST | Vb να=SUBJUNCTIVE τον=he+ACCUSATIVE δει=see .
    story.4:
      say: V νομίζω=think+i | L2 ότι=that-clause | S2 η=DEFINITE βασίλισσα=queen , | O3 την_οποία=RELATIVE | S3 όλοι=everyone | V3 αποκαλούν=call-name | C3 δύσκολη=difficult , | V2 είναι=be | C2 ο=DEFINITE μοναδικός=sole λογικός=sensible χαρακτήρας=character-story σας=your .
      clauses: 2=O 3=in-S2
    story.5:
      say: T ύστερα=then:ύστερα , | M χωρίς=without λέξη=word μομφής=reproach+GENITIVE , | R του=he+GENITIVE | V έδωσε=hand-verb+she+AORIST | O μια=INDEFINITE λίστα=list με=with σαράντα=forty ορθογραφικά=spelling:ορθογραφικός λάθη=mistake .
  questions:
    - Πώς έβρισκε η κυρία Νόβακ τη βασίλισσα; | Λογική. | Σκληρή. | Βαρετή.
    - Τι έδωσε στον Λέο; | Μια λίστα με λάθη. | Ένα γράμμα από τον δικηγόρο της. | Ένα βιβλίο για να το υπογράψει.

near-misses:
  title: Παρά τρίχα
  patterns:
    deciding-factor:
      name: Λέμε τι έκανε όλη τη διαφορά
      shape:
        - αν δεν ήταν S , θα είχα V+ει
        - χωρίς … , θα είχα V+ει
      notes: were-it-not-with(αν_δεν_ήταν) subject-case(NOMINATIVE)
    on-the-verge:
      name: Λίγο πριν συμβεί κάτι
      shape:
        - S είναι στα πρόθυρα της …
        - S είναι έτοιμος να V
      notes: on-the-verge-with(στα_πρόθυρα) on-the-verge-with(έτοιμος_να)
  sentences:
    deciding-factor.1:
      say: L2 αν=if | X2 δεν=not | V2 ήταν=be+PAST@were-it-not-with(αν_δεν_ήταν) | S2 η=DEFINITE ετήσια=annual επιχορήγηση=subsidy , | S το=DEFINITE θέατρο=theater | V θα=CONDITIONAL είχε=PAST_PERFECT | Vb κλείσει=close | T προ_πολλού=long-ago .
      also:
        - L2 X2 V2 S2 , (S V (Vb T) / V (Vb T) S) / S V (Vb T) L2 X2 V2 S2
        - S , L2 X2 V2 S2 , V (Vb T)
      not: ήταν > είναι @past-form-for-unreal / θα ήταν @word-not-needed(θα) / ήταν για @word-not-needed(για)
    deciding-factor.2:
      say: L2 αν=if | X2 δεν=not | V2 ήταν=be+PAST@were-it-not-with(αν_δεν_ήταν) | S2 η=DEFINITE σοφή=wise συμβουλή=counsel σας=your , | V θα=CONDITIONAL είχα=PAST_PERFECT+i υπογράψει=sign | O εκείνο=that το=DEFINITE συμβόλαιο=contract .
      also:
        - V O L2 X2 V2 S2
        - αν δεν ήταν η σοφή σας συμβουλή, θα είχα υπογράψει εκείνο το συμβόλαιο
        - θα είχα υπογράψει εκείνο το συμβόλαιο αν δεν ήταν η σοφή σας συμβουλή
        - αν δεν ήταν η σοφή συμβουλή σας, θα είχα υπογράψει το συμβόλαιο εκείνο
      not: δεν ήταν > μην ήταν / όχι ήταν @negation-with(δεν) / δεν είναι @past-form-for-unreal
    deciding-factor.3:
      say: L2 αν=if | X2 δεν=not | V2 ήταν=be+PAST@were-it-not-with(αν_δεν_ήταν) | S2 η=DEFINITE καθημερινή=daily αγγαρεία=drudgery με=with τα=DEFINITE πιάτα=dishes , | S η=DEFINITE δουλειά=job μου=my | V θα=CONDITIONAL ήταν=be | C τέλεια=perfect .
      also:
        - (S V-C) L2 X2 V2 S2 / L2 X2 V2 S2 , V C S
        - S , L2 X2 V2 S2 , V C
    deciding-factor.4:
      say: M χωρίς=without@were-it-not-with(χωρίς) την=DEFINITE αξιοσημείωτη=remarkable ευκινησία=agility της=DEFINITE τερματοφύλακά=goalkeeper+GENITIVE μας=our , | V θα=CONDITIONAL είχαμε=PAST_PERFECT+we χάσει=lose-game | O τον=DEFINITE τελικό=final-match .
      also:
        - V O M
        - V , M , O
      not: είχαμε χάσει > είχαμε χάσαμε / είχαμε χάνουμε @one-verb-changes / ήμασταν χάσει @auxiliary-forms-tense(είχα,PAST_PERFECT)
    deciding-factor.5:
      say: L2 αν=if | X2 δεν=not | V2 ήταν=be+PAST@were-it-not-with(αν_δεν_ήταν) | S2 η=DEFINITE συστολή=timidity του=his , | S όλοι=everyone | V θα=CONDITIONAL ήξεραν=know | O [ για=about ] την=DEFINITE κλίση=aptitude του=his στη=in+DEFINITE>for μουσική=music .
      also:
        - L2 X2 V2 S2 , V S O / (S V) O L2 X2 V2 S2
        - L2 X2 V2 S2 , V O S
    on-the-verge.1:
      say: S η=DEFINITE εταιρεία=company | V ήταν=be+PAST | C στα=at+DEFINITE πρόθυρα=verge@on-the-verge-with(στα_πρόθυρα) [ της=DEFINITE ] κατάρρευσης=collapse-noun+GENITIVE , | L2 όταν=when-link | S2 μια=INDEFINITE φιλάνθρωπος=philanthropist | V2 πλήρωσε=pay+AORIST | O2 τα=DEFINITE χρέη=debt της=her>its .
      also:
        - L2 S2 V2 O2 , S V C / (V C) S , L2 S2 V2 O2 / S V C , L2 V2 O2 S2
        - S V C , L2 V2 S2 O2
        - όταν η εταιρεία ήταν στα πρόθυρα της κατάρρευσης, μια φιλάνθρωπος πλήρωσε τα χρέη της
      not: της κατάρρευσης > την κατάρρευση / η κατάρρευση / από κατάρρευση @preposition-takes-case(στα_πρόθυρα,GENITIVE)
    on-the-verge.2:
      say: S αυτά=this τα=DEFINITE ποτάμια=river | V έβριθαν=teem+IMPERFECT | T κάποτε=once-formerly>formerly | M από=from>with ψάρια=fish | S2 που=RELATIVE | T2 τώρα=now | V2 είναι=be | C2 στα=at+DEFINITE πρόθυρα=verge@on-the-verge-with(στα_πρόθυρα) [ της=DEFINITE ] εξαφάνισης=extinction+GENITIVE .
      clauses: 2=in-M
      also:
        - ((S T) V / S V T) M S2 (T2 V2) C2
        - τα ποτάμια αυτά έβριθαν κάποτε από ψάρια που τώρα είναι στα πρόθυρα της εξαφάνισης
        - S V T M S2 V2 C2 T2
        - κάποτε τα ποτάμια αυτά έβριθαν από ψάρια που τώρα είναι στα πρόθυρα της εξαφάνισης
        - τα ποτάμια αυτά κάποτε έβριθαν από ψάρια που τώρα είναι στα πρόθυρα της εξαφάνισης
    on-the-verge.3:
      say: V ήμουν=be+i+PAST | C έτοιμη=ready>verge@on-the-verge-with(έτοιμη_να) | Vb να=SUBJUNCTIVE επιπλήξω=rebuke | O τον=DEFINITE βοηθό=assistant μου=my , | L2 όταν=when-link | V2 πρόσεξα=notice+i+AORIST | O2 το=DEFINITE δικό=own μου=my λάθος=mistake .
      also:
        - L2 V2 O2 , V C Vb O / C V Vb O , L2 V2 O2
        - ήμουν έτοιμη να επιπλήξω τον βοηθό μου, όταν πρόσεξα το λάθος μου
      not: έτοιμη να > έτοιμος να @form-matches-speaker / έτοιμη @word-needed(να) / έτοιμη θα @verb-linker(να)
    on-the-verge.4:
      say: T ύστερα_από=after:ύστερα_από χρόνια=year εικασιών=conjecture+GENITIVE , | S οι=DEFINITE επιστήμονες=scientist | V κοντεύουν=about-to:κοντεύω>be+verge@on-the-verge-with(κοντεύω_να) | Vb να=SUBJUNCTIVE ξεδιαλύνουν=unravel | O το=DEFINITE μυστήριο=mystery .
      also:
        - S , T , V Vb O / S V Vb O , T / S V , T , Vb O
        - T , V S Vb O
    on-the-verge.5:
      say: V ήταν=be+she+PAST | C τόσο=so-degree ενθουσιασμένη=elated | M με=with τα=DEFINITE νέα=news , | L2 που=that-clause:που | V2 κόντευε=about-to:κοντεύω+she>verge+she@on-the-verge-with(κοντεύω_να) | V2b να=SUBJUNCTIVE κλάψει=cry>tear .
      also: C V M , L2 V2 V2b / M V C , L2 V2 V2b
      not: να κλάψει > κλάψει @word-needed(να) / να έκλαψε @verb-form-after(να,SUBJUNCTIVE) / κλαίγοντας @verb-linker(να)
    story.1:
      say: S ο=DEFINITE Τομ=tom | V κόντευε=about-to:κοντεύω>verge | Vb να=SUBJUNCTIVE αποκοιμηθεί=fall-asleep , | L2 όταν=when-link | S2 ο=DEFINITE σκύλος=dog του=his | V2 άρχισε=begin+AORIST | V2b να=SUBJUNCTIVE γαβγίζει=bark | M2 υστερικά=hysterically .
    story.2:
      say: V2 μην=not:μην>unable μπορώντας=can+CONVERB>unable | V2b να=SUBJUNCTIVE ηρεμήσει=calm-verb | O2 το=DEFINITE ζώο=animal , | O το=it | V ακολούθησε=follow+he+AORIST | M απρόθυμα=reluctantly | P μέχρι=until>to το=DEFINITE εστιατόριο=restaurant .
    story.3:
      say: P στην=in+DEFINITE κουζίνα=kitchen , | S μια=INDEFINITE καψαλισμένη=singe+PARTICIPLE πετσέτα=towel πάνω=on στην=at+DEFINITE καυτή=hot εστία=stove | V ήταν=be+PAST | C έτοιμη=about-to | Vb να=SUBJUNCTIVE πάρει_φωτιά=catch-fire .
    story.4:
      say: L2 αν=if | X2 δεν=not | V2 ήταν=be+PAST | S2 ο=DEFINITE ηρωικός=heroic του=his σκύλος=dog , | S ο=DEFINITE Τομ=tom | V θα=CONDITIONAL είχε=PAST_PERFECT χάσει=lose | O τα_πάντα=everything:τα_πάντα .
    story.5:
      say: S ο=DEFINITE ήρωας=hero-brave , | L όμως=however , | V είχε=PAST_PERFECT αγνοήσει=ignore | O την=DEFINITE εστία=stove | L2 και=and | V2 ατένιζε=gaze+IMPERFECT | M2 με_λαχτάρα=wistfully | O2 το=DEFINITE ψυγείο=refrigerator .
      clauses: 2=main
  questions:
    - Τι ήταν έτοιμο να πάρει φωτιά; | Μια πετσέτα. | Μια κουρτίνα. | Ένας κατάλογος.
    - Τι ενδιέφερε στην πραγματικότητα τον σκύλο; | Το ψυγείο. | Ο καπνός. | Μια γάτα απέξω.

economy:
  title: Οικονομία λόγου
  patterns:
    leaving-out-repeats:
      name: Παραλείπουμε ό,τι επαναλαμβάνεται
      shape: S V O και S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Παραπέμπουμε με τη σειρά
      shape:
        - ο πρώτος … και ο δεύτερος …
        - S και S V O και O αντίστοιχα
      notes: former-latter-with(ο_πρώτος,ο_δεύτερος) respectively-with(αντίστοιχα)
  sentences:
    leaving-out-repeats.1:
      say: S κάποιοι=some:κάποιος+people | V βρίσκουν=find | O [ την=DEFINITE ] ευτυχία=happiness | P στον=in+DEFINITE αυθορμητισμό=spontaneity | L2 και=and | S2 άλλοι=other@repeat-left-out | P2 σε=in μια=INDEFINITE προσεκτικά=carefully σχεδιασμένη=plan-verb:σχεδιάζω+PARTICIPLE ρουτίνα=routine .
      clauses: 2=main
      also:
        - S V P O L2 S2 P2
        - κάποιοι βρίσκουν την ευτυχία στον αυθορμητισμό και άλλοι σε μια ρουτίνα προσεκτικά σχεδιασμένη
        - κάποιοι βρίσκουν την ευτυχία στον αυθορμητισμό και άλλοι σε μια ρουτίνα σχεδιασμένη προσεκτικά
        - S V O P , S2 P2 ~L2
      not: άλλοι > άλλους / άλλων / άλλου @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: S η=DEFINITE μικρή=small>younger-sister μου=my αδερφή=younger-sister | V έχει=have | O έφεση=knack | M στις=in+DEFINITE>for επιστήμες=science | L2 κι=and | S2 εγώ=i | M2@repeat-left-out στη=in+DEFINITE>for μαγειρική=cooking@repeat-left-out .
      clauses: 2=main
      also:
        - η μικρή αδερφή μου έχει έφεση στις επιστήμες κι εγώ στη μαγειρική
        - S V O M , S2 M2 ~L2
      not: εγώ > εμένα / με / μου @subject-case(NOMINATIVE)
    leaving-out-repeats.3:
      say: S ο=DEFINITE πρώτος=first κριτικός=critic | V χαρακτήρισε=call-name:χαρακτηρίζω+AORIST | O το=DEFINITE μυθιστόρημα=novel | C λυρικό=lyrical , | S2 ο=DEFINITE δεύτερος=second | C2 συναισθηματικό=sentimental@repeat-left-out | L3 και=and | S3 ο=DEFINITE τρίτος=third | C3 ανιαρό=tedious .
      clauses: 2=main 3=main
      also:
        - S V C O , S2 C2 L3 S3 C3
        - S V (O C) , S2 C2 , S3 C3 ~L3
      not: ανιαρό > ανιαρός / ανιαρή / ανιαροί @word-agrees-with(ανιαρό,μυθιστόρημα)
    leaving-out-repeats.4:
      say: V διαθέσαμε=allot+we+AORIST | O δύο=two ώρες=hour | M για=for>to την=DEFINITE παρουσίαση=presentation | L2 και=and | O2@repeat-left-out μόνο=only δέκα=ten λεπτά=minute@repeat-left-out | M2@parallel-halves για=for>to [ τις=DEFINITE ] ερωτήσεις=question .
      clauses: 2=main
      also:
        - (M V) O L2 (M2 O2) / V O M L2 M2 O2
        - διαθέσαμε δύο ώρες για την παρουσίαση και δέκα λεπτά μόνο για τις ερωτήσεις
        - διαθέσαμε δύο ώρες για την παρουσίαση και δέκα μόνο λεπτά για τις ερωτήσεις
    leaving-out-repeats.5:
      say: V [ θα=CONDITIONAL ] μπορούσε=can+she | Vb να=SUBJUNCTIVE [ είχε=PAST_PERFECT ] προσποιηθεί=feign | O ασθένεια=illness | L2 για=so-that | V2 να=SUBJUNCTIVE αποφύγει=avoid | O2 τη=DEFINITE σύσκεψη=meeting , | L3 αλλά=but | V3 προτίμησε=prefer+she+AORIST>choose+she | V3b να=SUBJUNCTIVE μην=not:μην το=it@stand-in-word(το_κάνει) κάνει=do .
      clauses: 3=main
      also:
        - L2 V2 O2 , V Vb O , L3 V3 V3b
        - V , L2 V2 O2 , Vb O , L3 V3 V3b
    former-and-latter.1:
      say: V έχω=have+i | O μια=INDEFINITE γάτα=cat και=and έναν=INDEFINITE σκύλο=dog · | S2 η=DEFINITE πρώτη=former-first@former-latter-with(η_πρώτη,ο_δεύτερος) | V2 [ είναι=be ] | C2 τεμπέλα=lazy | L3 και=and | S3 ο=DEFINITE δεύτερος=latter | C3 ζωηρός=energetic .
      clauses: 2=main 3=main
      also: V O · S2 V2 C2 , S3 C3 ~L3
      not: η πρώτη > ο πρώτος / το πρώτο / η πρώτος @word-agrees-with(η_πρώτη,γάτα)
    former-and-latter.2:
      say: S το=DEFINITE κύριο=main κτίριο=building και=and το=DEFINITE παράρτημα=annex | V έχουν=have | O είκοσι=twenty και=and δώδεκα=twelve δωμάτια=room | M αντίστοιχα=respectively@respectively-with(αντίστοιχα) .
      also:
        - S V M O
        - το κύριο κτίριο και το παράρτημα έχουν είκοσι δωμάτια και δώδεκα αντίστοιχα
        - το κύριο κτίριο και το παράρτημα έχουν είκοσι και δώδεκα αντίστοιχα δωμάτια
        - το παράρτημα και το κύριο κτίριο έχουν δώδεκα και είκοσι δωμάτια αντίστοιχα
    former-and-latter.3:
      say: L2 αν=if | V2 πρέπει=must | V2b να=SUBJUNCTIVE διαλέξω=choose+i | M2 ανάμεσα=between στην=in+DEFINITE κολακεία=flattery και=and την=DEFINITE ειλικρινή=candid κριτική=criticism , | V προτιμώ=prefer+i | O τη=DEFINITE δεύτερη=latter@former-latter-with(η_πρώτη,η_δεύτερη) .
      also: V O , L2 V2 V2b M2 / L2 V2 V2b M2 , O V
      not: τη δεύτερη > η δεύτερη / της δεύτερης @object-case(ACCUSATIVE) / τον δεύτερη @article-agrees
    former-and-latter.4:
      say: S ο=DEFINITE γιος=son και=and η=DEFINITE κόρη=daughter τους=their | V σπουδάζουν=study | O ζωολογία=zoology και=and ανθρωπολογία=anthropology | M αντίστοιχα=respectively@respectively-with(αντίστοιχα) .
      also:
        - S V M O
        - η κόρη και ο γιος τους σπουδάζουν ανθρωπολογία και ζωολογία αντίστοιχα
      not: αντίστοιχα > αντίστοιχοι / αντίστοιχο / αντίστοιχος @adverb-with(-α)
    former-and-latter.5:
      say: V εξετάσαμε=consider+we+AORIST | O τόσο=so-degree>both το=DEFINITE ξύλο=wood όσο=as:όσο>and και=and το=DEFINITE ατσάλι=steel , | L2 αλλά=but | S2 μόνο=only το=DEFINITE δεύτερο=latter@former-latter-with(το_πρώτο,το_δεύτερο) | V2 ήταν=be+PAST | C2 αρκετά=sufficiently ανθεκτικό=durable .
      clauses: 2=main
      also:
        - V O , L2 (C2 V2) S2
        - εξετάσαμε το ξύλο και το ατσάλι, αλλά μόνο το δεύτερο ήταν αρκετά ανθεκτικό
    story.1:
      say: S ο=DEFINITE Τομ=tom και=and ο=DEFINITE Ομάρ=omar | V πήραν_μέρος=take-part+AORIST | P στον=in+DEFINITE διαγωνισμό=contest σούπας=soup+GENITIVE , | S2 ο=DEFINITE πρώτος=former-first | M2@manner-after-subject με_αυτοπεποίθηση=confidently | L3 και=and | S3 ο=DEFINITE δεύτερος=latter | M3@manner-after-subject κατά_λάθος=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S ο=DEFINITE Τομ=tom | V έφερε=bring+AORIST | O μια=INDEFINITE εντυπωσιακή=formidable συλλογή=collection σπάνιων=rare μπαχαρικών=spice+GENITIVE | L2 και=and | S2 ο=DEFINITE Ομάρ=omar | O2 ένα=one και=and μοναδικό=sole κρεμμύδι=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first προς=toward>to κατάπληξη=amazement όλων=everyone+GENITIVE , | S ο=DEFINITE μάγειρας=cook-noun και=and ο=DEFINITE δάσκαλος=teacher | V βγήκαν=exit+AORIST>finish-rank | C δεύτερος=second και=and πρώτος=first | M αντίστοιχα=respectively .
    story.4:
      say: S ο=DEFINITE Ομάρ=omar | V ανακάλυψε=discover+AORIST | M εμβρόντητος=aghast | L2 ότι=that-clause | V2 είχε=PAST_PERFECT+he πάει=take-somewhere>carry | R2 στους=to+DEFINITE κριτές=judge-contest | O2 την=DEFINITE εφεδρική=spare κατσαρόλα=pot του=DEFINITE+GENITIVE Τομ=tom .
      clauses: 2=O
    story.5:
      say: S ο=DEFINITE Τομ=tom | V δέχτηκε=accept+AORIST>be | M μεγαλόψυχα=magnanimous+ADVERBIAL | L2 ότι=that-clause | V2 έχασε=lose-game+AORIST | M2 από=from τον=DEFINITE εαυτό=self του=his , | L3 οπότε=so | S3 εκείνος=that>he | V3 κράτησε=keep+AORIST | O3 το=DEFINITE μετάλλιο=medal | L4 και=and | S4 ο=DEFINITE Ομάρ=omar | O4 τα=DEFINITE λουλούδια=flower .
      clauses: 2=O 3=main 4=main
  questions:
    - Γιατί κέρδισε ο Ομάρ; | Σέρβιρε κατά λάθος τη σούπα του Τομ. | Χρησιμοποίησε σπάνια μπαχαρικά. | Οι κριτές λάτρευαν τα κρεμμύδια.
    - Τι κράτησε ο Ομάρ; | Τα λουλούδια. | Το μετάλλιο. | Την κατσαρόλα.

the-last-word:
  title: Η τελευταία λέξη
  patterns:
    conceding-then-returning:
      name: Παραδεχόμαστε κάτι και επιστρέφουμε στη θέση μας
      shape:
        - ομολογουμένως S V , αλλά V
        - μπορεί να V , αλλά V
      notes: concede-return-with(ομολογουμένως,αλλά) concede-return-with(μπορεί_να,αλλά)
    all-the-more:
      name: Δίνουμε έναν λόγο που κάνει κάτι πιο έντονο
      shape:
        - S είναι ακόμα πιο C επειδή V
        - V O ακόμα περισσότερο επειδή V
      notes: all-the-more-with(ακόμα_πιο) reason-with(επειδή)
  sentences:
    conceding-then-returning.1:
      say: X ομολογουμένως=admittedly@concede-return-with(ομολογουμένως,αλλά) | S η=DEFINITE μέθοδος=method | V είναι=be | C ξεπερασμένη=outmoded , | L2 αλλά=but | V2 εξακολουθεί=continue:εξακολουθώ+it>still+it | V2b να=SUBJUNCTIVE λειτουργεί=work-function | M2 καλύτερα=well+COMPARATIVE από=than οποιαδήποτε=any άλλη=other .
      clauses: 2=main
      also:
        - ((X S) V C / S V X C / X V C S) , L2 V2 V2b M2
        - S V C , X , L2 V2 V2b M2 / V X C S , L2 V2 V2b M2
    conceding-then-returning.2:
      say: V είναι=be | C αλήθεια=truth>true@concede-return-with(είναι_αλήθεια_ότι,ωστόσο) | L2 ότι=that-clause | S2 πολλές=many εργασίες=task | V2 μπορούν=can | V2b να=SUBJUNCTIVE αυτοματοποιηθούν=automate+PASSIVE , | L3 ωστόσο=however:ωστόσο>but | S3 η=DEFINITE ανθρώπινη=human κρίση=judgment | V3 παραμένει=remain | C3 καθοριστική=paramount:καθοριστικός .
      clauses: 2=S 3=main
      also:
        - (V C) L2 S2 V2 V2b , ((L3 S3) V3 / S3 V3 L3) C3
        - V C L2 V2 V2b S2 , L3 S3 V3 C3
      not: ωστόσο > αντί / παρά / παρόλο @concede-return-with(είναι_αλήθεια_ότι,ωστόσο)
    conceding-then-returning.3:
      say: V μπορεί=may@concede-return-with(μπορεί_να,αλλά) | Vb να=SUBJUNCTIVE είναι=be+he | C ερημίτης=recluse , | L2 αλλά=but | X2 δεν=not | V2 αρνήθηκε=refuse+he+AORIST | T2 ποτέ=never | V2b να=SUBJUNCTIVE βοηθήσει=help | O2 [ έναν=INDEFINITE ] γείτονα=neighbor .
      clauses: 2=main
      also:
        - (V-Vb C) , L2 (T2 X2-V2) V2b O2
        - V Vb C , L2 X2 V2 V2b O2 T2
      not: μπορεί να > μπορεί @word-needed(να) / μπορεί ότι / μπορεί θα @verb-linker(να)
    conceding-then-returning.4:
      say: V αναγνωρίζω=concede+i@concede-return-with(αναγνωρίζω_ότι,αλλά) | L2 ότι=that-clause | V2 ήσουν=be+you+PAST | C2 κουρασμένος=tired , | L3 αλλά=but | S3 αυτό=this>that | X3 δεν=not | V3 δικαιολογεί=excuse-verb | O3 τα=DEFINITE υποτιμητικά=disparaging σου=your σχόλια=remark .
      clauses: 2=O 3=main
      also: V L2 V2 C2 , L3 X3 V3 S3 O3
      not: αλλά > παρά / παρόλο @concede-return-with(αναγνωρίζω_ότι,αλλά) / άλλα @word-for-this-sense(αλλά,άλλα)
    conceding-then-returning.5:
      say: X φυσικά=of-course@concede-return-with(φυσικά,αλλά) | V είχαμε=have+we+PAST | O τους=DEFINITE ενδοιασμούς=qualm μας=our , | L2 αλλά=but | C2 γεγονός=fact | V2 παραμένει=remain | L3 ότι=that-clause | S3 το=DEFINITE σχέδιο=plan | V3 πέτυχε=succeed+AORIST .
      clauses: 2=main 3=S2
      also:
        - (X V O / V (X O)) , L2 (C2 V2) L3 (S3 V3)
        - V O , X , L2 C2 V2 L3 S3 V3
    all-the-more.1:
      say: S η=DEFINITE επιτυχία=success της=her | V είναι=be | C ακόμα=all-the-more@all-the-more-with(ακόμα_πιο) πιο=more:πιο αξιοσημείωτη=remarkable | L2 επειδή=because | X2 δεν=not | V2 είχε=have+she+PAST | O2 κανέναν=nobody | V2b να=SUBJUNCTIVE μιμηθεί=emulate .
      also:
        - L2 X2 V2 O2 V2b , S V C / V C S L2 X2 V2 O2 V2b / S V C L2 X2 V2 V2b O2
        - S , L2 X2 V2 O2 V2b , V C
      not: ακόμα πιο > πιο ακόμα / όλα πιο / ακόμα ο πιο @all-the-more-with(ακόμα_πιο)
    all-the-more.2:
      say: S η=DEFINITE σιωπή=silence | V ήταν=be+PAST | C ακόμα=all-the-more@all-the-more-with(ακόμα_πιο) πιο=more:πιο ανησυχητική=unnerving | L2 επειδή=because | S2 το=DEFINITE σπίτι=house | V2 ήταν=be+PAST | C2 γεμάτο=full παιδιά=child .
      also:
        - (S V-C) L2 (S2 V2-C2) / L2 (S2 V2-C2) , S V C
        - S , L2 S2 V2 C2 , V C
      not: επειδή > εξαιτίας / λόγω / για @reason-with(επειδή)
    all-the-more.3:
      say: V εκτιμώ=value-verb+i | O την=DEFINITE επίσκεψή=visit-noun σας=your | M ακόμα=all-the-more@all-the-more-with(ακόμα_περισσότερο) περισσότερο=more | L2 επειδή=because | V2 είστε=be+you+POLITE | C2 τόσο=so-degree απασχολημένη=busy .
      also: (V M) O L2 V2 C2 / L2 V2 C2 , V (O M)
      not: περισσότερο > πιο @word-for-this-sense(περισσότερο,πιο) / περισσότερη / περισσότερος @word-never-changes(περισσότερο)
    all-the-more.4:
      say: S το=DEFINITE λάθος=mistake | V είναι=be | C ακόμα=all-the-more@all-the-more-with(ακόμα_πιο) πιο=more:πιο ειρωνικό=ironic | L2 επειδή=because | V2 εμφανίζεται=appear+it | P2 σε=in [ ένα=INDEFINITE ] βιβλίο=book για=about την=DEFINITE ακρίβεια=accuracy .
      also:
        - L2 V2 P2 , S V C / V C S L2 V2 P2 / L2 S V2 P2 , V C
        - S , L2 V2 P2 , V C
    all-the-more.5:
      say: V χρειαζόμαστε=need+we | O αυτή=this τη=DEFINITE βιβλιοθήκη=library | M ακόμα=all-the-more@all-the-more-with(ακόμα_περισσότερο) περισσότερο=more | L2 επειδή=because | X2 δεν=not | V2 υπάρχει=exist | S2 [ καμία=none:κανένας ] άλλη=other | P2 στη=in+DEFINITE γύρω_περιοχή=vicinity .
      also:
        - V (O M) L2 (P2 X2-V2-S2) / L2 (P2 X2-V2-S2) , V (O M)
        - χρειαζόμαστε τη βιβλιοθήκη αυτή ακόμα περισσότερο επειδή δεν υπάρχει καμία άλλη στη γύρω περιοχή
        - V (O M) L2 X2 V2 P2 S2 / M V O L2 X2 V2 S2 P2
        - χρειαζόμαστε ακόμα περισσότερο τη βιβλιοθήκη αυτή επειδή δεν υπάρχει καμία άλλη στη γύρω περιοχή
    story.1:
      say: T δέκα=ten χρόνια=year | L2 αφότου=after:αφότου | V2 έφτασε=arrive+AORIST | P2 στην=in+DEFINITE πόλη=town , | S η=DEFINITE Μία=mia | V κάλεσε=invite+AORIST | O όλους=all τους=DEFINITE φίλους=friend της=her | M σε=to δείπνο=dinner .
    story.2:
      say: X ομολογουμένως=admittedly | O σας=you-plural | V έχω=PERFECT+i κάνει=do>CAUSATIVE | T συχνά=often | Vb να=SUBJUNCTIVE περιμένετε=wait , | L2 αλλά=but | T2 απόψε=tonight | V2 έφτασα=arrive+i+AORIST | C2 πρώτη=first .
      clauses: 2=main
    story.3:
      say: S η=DEFINITE φιλία=friendship σας=your | V είναι=be | C ακόμα_πιο=all-the-more πολύτιμη=precious | L2 επειδή=because | V2 ήρθα=come+i+AORIST | P2 εδώ=here | C2 ξένη=stranger .
    story.4:
      say: M με=with>by σιωπηρή=tacit συμφωνία=agreement , | S κανείς=nobody | X δεν=not | V ανέφερε=mention+AORIST | L2 ότι=that-clause | S2 ο=DEFINITE Λέο=leo | V2 είχε=PAST_PERFECT βάλει=put>set-clock | O2 το=DEFINITE ρολόι=watch-noun της=her | M2 μία=one ώρα=hour μπροστά=ahead .
      clauses: 2=O
    story.5:
      say: V μπορεί=may | Vb να=SUBJUNCTIVE μην=not:μην είστε=be+you | T πάντα=always | C στην_ώρα_σας=on-time:στην_ώρα_μου>punctual , | X@address-last αγαπητή=dear Μία=mia , | L2 αλλά=but | T2 πάντα=always | V2 αξίζατε=worth:αξίζω+you+IMPERFECT | O2 την=DEFINITE αναμονή=wait-noun .
      clauses: 2=main
  questions:
    - Τι γιόρταζε η Μία; | Δέκα χρόνια στην πόλη. | Τα γενέθλιά της. | Το καινούριο της στούντιο.
    - Γιατί έφτασε πρώτη; | Ο Λέο είχε αλλάξει την ώρα στο ρολόι της. | Είχε πάρει ταξί. | Οι άλλοι είχαν χαθεί.
