understatement:
  title: Untertreibung
  patterns:
    double-negative:
      name: Bejahen, indem man das Gegenteil verneint
      shape:
        - S V nicht un+C
        - S V nicht ohne …
      notes: double-negative negation-before-denied
      forms:
        - möglich → nicht unmöglich
        - mit Reiz → nicht ohne Reiz
    dry-irony:
      name: Mit trockener Ironie sprechen
      shape:
        - S V wohl kaum C
        - S V nicht gerade C
        - S V alles andere als C
      notes: understatement-with(wohl_kaum) understatement-with(nicht_gerade) far-from-with(alles_andere_als)
  sentences:
    double-negative.1:
      say: X es=it+PLACEHOLDER | V ist=be | Xb nicht=not@double-negative | C ungewöhnlich=unusual , | L2 dass=that-clause | S2 [ die=DEFINITE ] Preise=price+PLURAL | T2 zu=at:zu dieser=this+DATIVE Jahreszeit=year+time | V2 schwanken=fluctuate .
      clauses: 2=S
      also:
        - (X V Xb C / C V X Xb) , L2 (S2 T2) V2 / (T2 V X / X V T2) Xb C , L2 S2 V2
        - dass die Preise zu dieser Jahreszeit schwanken, ist nicht ungewöhnlich.
        - dass zu dieser Jahreszeit die Preise schwanken, ist nicht ungewöhnlich.
        - Xb C V X , L2 (S2 T2) V2
      not: nicht ungewöhnlich > kein ungewöhnlich @negation-with(nicht) / ungewöhnlich nicht @negation-before-denied / nicht ungewöhnliche @word-never-changes(ungewöhnlich)
    double-negative.2:
      say: S Ihr=your:Ihr+POLITE Vorschlag=proposal | V ist=be | X nicht=not@double-negative | C ohne=without Vorzüge=merit+PLURAL , | L2 aber=but | S2 [ er=he>it ] | V2 braucht=need | O2 ein=INDEFINITE realistischeres=realistic+COMPARATIVE Budget=budget .
      clauses: 2=main
      also: S V X C , S2 V2 L2 O2
      not: nicht ohne > ohne nicht @word-before-word(nicht,ohne) / kein ohne / nichts ohne @negation-with(nicht)
    double-negative.3:
      say: S eine=INDEFINITE Versöhnung=reconciliation zwischen=between den=DEFINITE+DATIVE beiden=both>two Familien=family+PLURAL | V ist=be | T selbst=even:selbst jetzt=now | X nicht=not@double-negative | C unmöglich=impossible .
      also: T V S X C / S V X C , T / C V S T X
    double-negative.4:
      say: S ich=i | V kann=can | X nicht=not | Vb sagen=say , | L2 dass=that-clause | S2 ich=i | O2 keine=none@double-negative Sehnsucht=nostalgia | M2 nach=after>for meiner=my+DATIVE Studienzeit=study+time>student+year | V2 habe=have>feel .
      clauses: 2=O
      also: S V X Vb , L2 S2 (M2 O2 V2 / O2 V2 M2) / L2 S2 (O2 M2) V2 , V S X Vb
      not: keine > kein / keinen @noun-gender(Sehnsucht,FEMININE) / nichts @negation-with(kein)
    double-negative.5:
      say: S die=DEFINITE Risiken=risk+PLURAL einer=INDEFINITE+GENITIVE so=so-degree>such beschwerlichen=arduous Reise=journey | V sind=be | E uns=we+DATIVE | X nicht=not@double-negative | C unbekannt=not+know>unaware .
      also:
        - E V S X C / C V E S X
        - die Risiken so einer beschwerlichen Reise sind uns nicht unbekannt.
    dry-irony.1:
      say: O2 drei=three Regenschirme=umbrella+PLURAL | T2 in=in einer=one Woche=week | V2 zu=INFINITIVE verlieren=lose , | V ist=be | X wohl_kaum=hardly-ironic@understatement-with(wohl_kaum) | C [ ein=INDEFINITE ] Beweis=proof für=for ein=INDEFINITE unfehlbares=infallible Gedächtnis=memory .
      clauses: 2=S
      also: T2 O2 V2 , V X C
    dry-irony.2:
      say: S unser=our Hotel=hotel zwischen=between Flughafen=airport und=and Autobahn=highway | V war=be+PAST | C alles=everything>anything-but andere=other>anything-but als=than>anything-but@far-from-with(alles_andere_als) ruhig=tranquil .
      also:
        - C V S
        - unser Hotel zwischen Autobahn und Flughafen war alles andere als ruhig.
      not: alles andere als > alles andere aber / alle andere als / alles anders als @fixed-expression(alles_andere_als)
    dry-irony.3:
      say: M deiner=your+DATIVE Nachricht=message nach=judging-by zu_urteilen=judging-by+PART , | V ist=be | S Kürze=brevity | X nicht=not gerade=exactly:gerade@understatement-with(nicht_gerade) | C deine=your größte=great-degree+SUPERLATIVE Stärke=strong-point .
      also:
        - S V , M , X C / S V X C , M
        - nach deiner Nachricht zu urteilen, ist Kürze nicht gerade deine größte Stärke.
        - deiner Nachricht nach ist Kürze nicht gerade deine größte Stärke.
      not: nicht gerade > keine gerade / nichts gerade @understatement-with(nicht_gerade) / nicht geradeaus @word-for-this-sense(gerade,geradeaus)
    dry-irony.4:
      say: S zwei=two Karotten=carrot+PLURAL und=and eine=INDEFINITE kalte=cold Kartoffel=potato | V sind=be | X wohl_kaum=hardly-ironic@understatement-with(wohl_kaum) | C ein=INDEFINITE üppiges=opulent Abendessen=dinner .
      also:
        - C V S X
        - eine kalte Kartoffel und zwei Karotten sind wohl kaum ein üppiges Abendessen.
      not: sind wohl_kaum > wohl_kaum sind @verb-second / sind kaum_wohl / sind hart @understatement-with(wohl_kaum)
    dry-irony.5:
      say: S ihre=her Erklärung=explanation voller=full Fachjargon=technical+jargon | V war=be+PAST | M für=for einen=INDEFINITE+ACCUSATIVE Anfänger=beginner | C alles_andere_als=anything-but@far-from-with(alles_andere_als) hilfreich=helpful .
      also: M V S C / S V C M / C V S M
    story.1:
      say: T nach=after Stunden=hour+PLURAL mühevoller=painstaking Arbeit=work-noun | V servierte=serve+PAST | S Omar=omar | R Sara=sara | O einen=INDEFINITE völlig=completely schwarzen=black Geburtstagskuchen=birthday+cake .
    story.2:
      say: C ein=INDEFINITE Meisterwerk=masterpiece | V ist=be | S er=he>it | X wohl_kaum=hardly-ironic , | L2 aber=but | S2 die=DEFINITE Mitte=middle | V2 ist=be | X2 nicht=not | C2 ganz=entirely ohne=without Geschmack=flavor .
      clauses: 2=main
    story.3:
      say: M empört=indignant | V versuchte=try+PAST | S Omar=omar , | O2 eine=INDEFINITE Scheibe=slice | V2 abzuschneiden=cut:abschneiden+INFINITIVE , | L3 und=and | S3 das=DEFINITE Messer=knife | V3 zerbrach=break-intransitive+PAST .
      clauses: 2=O 3=main
    story.4:
      say: T dann=then | V kam=come+PAST>arrive | S Tom=tom | M mit=with einem=INDEFINITE makellosen=impeccable Kuchen=cake , | O2 den=RELATIVE | S2 Sara=sara | T2 eine=one Woche=week vorher=beforehand | V2 bestellt=order+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 2=in-M
    story.5:
      say: T nach=after zehn=ten Jahren=year+PLURAL Ehe=marriage , | X@aside-after-phrase mein=my Lieber=dear , | V kam=come+PAST>be | S dieses=this Unglück=calamity | Xb nicht=not | C gänzlich=wholly unerwartet=unexpected .
  questions:
    - Was geschah, als Omar eine Scheibe abschneiden wollte? | Das Messer zerbrach. | Der Teller fiel herunter. | Er verletzte sich am Finger.
    - Warum brachte Tom einen Kuchen? | Sara hatte ihn bestellt. | Omar hatte um Hilfe gebeten. | Er war im Restaurant übrig geblieben.

speeches:
  title: Reden
  patterns:
    rhetorical-question:
      name: Eine Frage stellen, die keine Antwort braucht
      shape:
        - wer V nicht … ?
        - was V schon S ?
        - wie könnte S … Vb ?
      notes: rhetorical-question question-word-first verb-after-question-word
    balanced-opposites:
      name: Gegensätze ins Gleichgewicht bringen
      shape:
        - S V C , S dagegen C
        - nicht um … zu V , sondern um … zu V
      notes: parallel-halves repeat-left-out whereas-with(dagegen)
  sentences:
    rhetorical-question.1:
      say: S wer=who@rhetorical-question von=of>among uns=we+DATIVE | V ist=be>PERFECT | T [ noch=yet ] nie=never | O der=DEFINITE+DATIVE Versuchung=temptation | Vb erlegen=succumb+PARTICIPLE , | O2 eine=INDEFINITE schwierige=difficult Aufgabe=task | V2 aufzuschieben=postpone:aufschieben+INFINITIVE ?
      clauses: 2=in-O
      also: S V O T Vb , O2 V2 / S V O , O2 V2 , T Vb / S V T O , O2 V2 , Vb
      not: wer von uns ist > wer von uns hat @auxiliary-choice(erliegen,sein) / wer von uns sind @verb-agrees / wen von uns ist @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: O was=what@rhetorical-question | V wird=FUTURE | S die=DEFINITE Nachwelt=posterity | Ob von=of>about uns=we+DATIVE | Vb denken=think , | L2 wenn=if | S2 wir=we | O2 alles=everything | V2 verschleudern=squander , | O3 was=RELATIVE | S3 wir=we | V3 geerbt=inherit+PARTICIPLE haben=have>PERFECT ?
      clauses: 3=in-O2
      also: O V S Ob Vb , L2 S2 O2 , O3 S3 V3 , V2 / L2 S2 O2 (V2 , O3 S3 V3 / , O3 S3 V3 , V2) , O V S Ob Vb
    rhetorical-question.3:
      say: O was=what@rhetorical-question | V nützt=help:nützen>be+use-benefit | S großes=great-degree Talent=talent | M ohne=without die=DEFINITE Beharrlichkeit=tenacity , | O2 die=DEFINITE Arbeit=work-noun | V2 zu=INFINITIVE vollenden=finish:vollenden ?
      clauses: 2=in-M
      not: nützt großes Talent > großes Talent nützt @verb-after-question-word / nützen großes Talent @verb-agrees / nützt großer Talent @noun-gender(Talent,NEUTER)
    rhetorical-question.4:
      say: M wie=how@rhetorical-question | V könnte=can+SUBJUNCTIVE | S ich=i | O [ ein=INDEFINITE ] derart=such:derart herzloses=callous Verhalten=behavior | Vb billigen=condone | L2 und=and | O2 mich=REFLEXIVE>self | X2 trotzdem=nevertheless | C2 Ärztin=doctor:die_Ärztin | V2@verb-after-object nennen=call-name ?
      clauses: 2=main
      also: M V S O2 C2 V2 L2 X2 O Vb
    rhetorical-question.5:
      say: V glauben=believe@rhetorical-question | S Sie=you-plural:Sie+POLITE | X wirklich=really , | L2 dass=that-clause | S2 sauberes=clean Wasser=water | C2 nur=only eine=INDEFINITE Ware=commodity | M2@standard-after-adjective wie=like-similar jede=every>any andere=other | V2 ist=be ?
      clauses: 2=O
      also:
        - (V S) X , L2 S2 C2 (M2 V2)
        - glauben Sie wirklich, sauberes Wasser ist nur eine Ware wie jede andere?
      not: wie jede > als jede @word-for-this-sense(wie,als) / wie jeder / wie jedes @noun-gender(Ware,FEMININE)
    balanced-opposites.1:
      say: S Vertrauen=trust-noun | V wächst=grow>build | T über=over>during viele=many Jahre=year+PLURAL , | L2 aber=but@parallel-halves | S2 es=it | V2 geht=go>lose | T2 in=in Sekunden=second-time+PLURAL | V2b verloren=lose+PARTICIPLE .
      clauses: 2=main
      also:
        - (S V T / T V S) , (L2 S2 V2 / S2 V2 L2) T2 V2b
        - Vertrauen wächst über viele Jahre, aber in Sekunden geht es verloren.
        - Vertrauen wächst über viele Jahre, aber verloren geht es in Sekunden.
        - über viele Jahre wächst Vertrauen, aber in Sekunden geht es verloren.
        - (S V T / T V S) , T2 V2 S2 L2 V2b
        - Vertrauen wächst über viele Jahre, geht aber in Sekunden verloren.
        - Vertrauen wächst über viele Jahre, aber geht in Sekunden verloren.
        - über viele Jahre wächst Vertrauen, geht aber in Sekunden verloren.
    balanced-opposites.2:
      say: S Ruhm=fame | V ist=be | C laut=loud und=and flüchtig=ephemeral , | S2 wahre=true>genuine Freundschaft=friendship | L2@linker-after-subject dagegen=whereas:dagegen@whereas-with(dagegen) | C2 leise=quiet:leise und=and beständig=lasting .
      clauses: 2=main
      notes: repeat-left-out
      also:
        - S2 V C2 , S L2 C / C V S , C2 L2 S2
        - Ruhm ist flüchtig und laut, wahre Freundschaft dagegen beständig und leise.
        - Ruhm ist flüchtig und laut, wahre Freundschaft dagegen leise und beständig.
        - Ruhm ist laut und flüchtig, wahre Freundschaft dagegen beständig und leise.
    balanced-opposites.3:
      say: S wir=we | V sind=be>PERFECT | X nicht=not | Vb gekommen=come+PARTICIPLE , | L2 um=so-that:um_…_zu | O2 die=DEFINITE Vergangenheit=past-noun | V2 zu=INFINITIVE beklagen=lament , | L3 sondern=but-rather@parallel-halves um=so-that:um_…_zu | O3 uns=REFLEXIVE+prepare | O3b auf=on>for die=DEFINITE Zukunft=future | V3 vorzubereiten=prepare+INFINITIVE .
      clauses: 3=beside-2
      also: (S V Vb , X L2 O2 V2 / X L2 O2 V2 , V S Vb) , L3 O3 O3b V3 / X L2 O2 V2 , L3 O3 O3b V3 , V S Vb
      not: sondern um > sondern für / sondern damit @purpose-with(um_…_zu) / sonst um @word-for-this-sense(sondern,sonst)
    balanced-opposites.4:
      say: P in=in der=DEFINITE+DATIVE Einsamkeit=solitude | V lernte=learn+PAST | S ich=i , | O2 mich=REFLEXIVE [ selbst=self ] | V2 zu=INFINITIVE verstehen=understand , | L3 [ und=and ] | P3 in=in Gesellschaft=companionship@parallel-halves | V3 lernte=learn+PAST | S3 ich=i , | O4 andere=other | V4 zu=INFINITIVE verstehen=understand .
      clauses: 2=O 3=main 4=O3
      also: (P V S / S V P) , O2 V2 , L3 (P3 V3 S3 / S3 V3 P3) , O4 V4 / P3 V3 S3 , O4 V4 , L3 P V S , O2 V2
      not: Gesellschaft lernte ich > Gesellschaft ich lernte @subject-after-verb-second / Gesellschaft lernten ich / Gesellschaft lernen ich @verb-agrees
    balanced-opposites.5:
      say: M mit=with jedem=every+DATIVE neuen=new Freund=friend | V schwindet=diminish | S unser=our Kummer=sorrow , | L2 und=and@parallel-halves | S2 unsere=our Freude=joy | V2 wächst=grow>multiply .
      clauses: 2=main
      also: M V S L2 V2 S2 / S V M , L2 S2 V2 / M V2 S2 L2 (S V) / S V L2 S2 V2 M
      not: schwindet unser Kummer > unser Kummer schwindet @subject-after-verb-second / schwinden unser Kummer @verb-agrees / schwindet unseren Kummer @subject-case(NOMINATIVE)
    story.1:
      say: S die=DEFINITE Stadt=town | V plante=plan-verb+PAST , | O2 die=DEFINITE baufällige=derelict alte=old Brücke=bridge | V2 abzureißen=demolish+INFINITIVE , | L3 deshalb=so | V3 stand=stand-up+PAST | S3 Herr_Silva=mr-silva | V3b auf=stand-up+PART , | L4 um=so-that:um_…_zu | V4 zu=INFINITIVE sprechen=speak .
      clauses: 2=O 3=main 4=under-3
    story.2:
      say: S wer=who von=of Ihnen=you-plural:Sie+DATIVE | V hat=have>PERFECT | X nicht=not | T als=as:als Kind=child | P auf=on dieser=this>that Brücke=bridge | Vb angeln=fish-verb gelernt=learn+PARTICIPLE ?
    story.3:
      say: S sie=she>it | V hat=have>PERFECT | O uns=we+ACCUSATIVE | T in=in unserer=our Jugend=youth | Vb gestützt=support:stützen+PARTICIPLE , | L2 und=and | S2 wir=we | V2 müssen=must | O2 sie=she>it | T2 in=in ihrem=her>its Alter=old-age | V2b stützen=support:stützen .
      clauses: 2=main
    story.4:
      say: T nach=after tosendem=resounding Beifall=applause | V fragte=ask+PAST | S jemand=someone , | T2 wie_lange=how-long | S2 die=DEFINITE Planung=plan-verb+VERBAL_NOUN der=DEFINITE+GENITIVE Reparaturen=repair-noun+PLURAL | V2 dauern=take-time würde=CONDITIONAL .
      clauses: 2=O
    story.5:
      say: S Herr_Silva=mr-silva | V zog=pull+PAST>take | P aus=from:aus seiner=his Tasche=bag | O die=DEFINITE akribischen=meticulous Bauzeichnungen=technical-drawing+PLURAL , | O2 die=RELATIVE | S2 er=he | T2 zwanzig=twenty Jahre=year+PLURAL zuvor=earlier:zuvor | V2 fertiggestellt=finish:fertigstellen+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 2=in-O
  questions:
    - Woran erinnerte Herr Silva seine Zuhörer? | Wie sie angeln gelernt hatten. | Wie sie zur Schule gegangen waren. | Wie das große Hochwasser kam.
    - Was hatte er in seiner Tasche? | Zeichnungen für die Reparatur. | Fotos von seiner Frau. | Einen Stein aus der Brücke.

contracts:
  title: Verträge
  patterns:
    rights-and-duties:
      name: Rechte und Pflichten festlegen
      shape:
        - S ist berechtigt , … zu V
        - S ist verpflichtet , … zu V
      notes: formal-right-with(berechtigt) formal-duty-with(verpflichtet) infinitive-last
      forms:
        - darf → ist berechtigt, hat das Recht
        - muss → ist verpflichtet, hat zu
    remote-condition:
      name: Einen unwahrscheinlichen Fall regeln
      shape:
        - sollte S … Vb , V S …
        - im Fall … V S
      notes: remote-condition-with(sollte) verb-first-in-condition verb-first-after-clause
      forms:
        - wenn Zweifel aufkommen → sollten Zweifel aufkommen
  sentences:
    rights-and-duties.1:
      say: S der=DEFINITE Mieter=tenant | V ist=be | C berechtigt=entitled@formal-right-with(berechtigt) , | O2 den=DEFINITE+ACCUSATIVE Garten=garden | V2 zu=INFINITIVE nutzen=use:nutzen , | L3 und=and | C3@repeat-left-out verpflichtet=obliged@formal-duty-with(verpflichtet) , | O4 ihn=he>it | V4 zu=INFINITIVE pflegen=maintain .
      clauses: 2=O 3=main 4=O3
      also: S V C3 , O2 V4 , L3 C , O4 V2
      not: ist berechtigt > hat berechtigt / ist berechtigen / ist berechtigend @formal-right-with(ist_berechtigt)
    rights-and-duties.2:
      say: S alle=all Mitarbeiter=employee+PLURAL | V sind=be>require | C verpflichtet=obliged>require@formal-duty-with(verpflichtet) , | O2 die=DEFINITE strikten=stringent Sicherheitsregeln=safety+rule+PLURAL des=DEFINITE+GENITIVE Labors=laboratory | V2 einzuhalten=adhere+INFINITIVE .
      clauses: 2=O
      not: einzuhalten > einhalten / eingehalten @verb-linker(zu) / zu einhalten @word-before-word(ein,zu)
    rights-and-duties.3:
      say: S der=DEFINITE Vertrag=contract | V legt=stipulate@formal-duty-with(festlegen) | Vb fest=stipulate+PART , | L2 dass=that-clause | S2 wir=we | O2 jede=every Rechnung=invoice | T2 innerhalb=within von=of dreißig=thirty Tagen=day+PLURAL | V2 bezahlen=pay müssen=must .
      clauses: 2=O
      also: S V Vb , L2 S2 T2 O2 V2 / L2 S2 (O2 T2) V2 , V S Vb
    rights-and-duties.4:
      say: M als=as:als alleinige=sole:alleinig Erbin=beneficiary:die_Erbin | V haben=have | S Sie=you:Sie+POLITE | O das=DEFINITE Recht=right-entitlement@formal-right-with(das_Recht_haben) , | O2 das=DEFINITE Erbe=inheritance | V2 anzunehmen=accept+INFINITIVE oder=or auszuschlagen=refuse:ausschlagen+INFINITIVE .
      clauses: 2=in-O
      also:
        - S V M O , O2 V2
        - als alleinige Erbin haben Sie das Recht, das Erbe auszuschlagen oder anzunehmen.
        - Sie haben als alleinige Erbin das Recht, das Erbe auszuschlagen oder anzunehmen.
    rights-and-duties.5:
      say: S jeder=every Teilnehmer=participant | V hat=have | O ein=INDEFINITE Recht=right-entitlement auf=on>to Anonymität=anonymity , | O2 das=RELATIVE | S2 die=DEFINITE Forscher=researcher+PLURAL | V2@verb-last-in-subclause zu=INFINITIVE schützen=protect haben=have>have+duty@formal-duty-with(haben_…_zu) .
      clauses: 2=in-O
      not: auf > für / über / nach @verb-takes-preposition(Recht,auf)
    remote-condition.1:
      say: V2@verb-first-in-condition sollte=should>if@remote-condition-with(sollte) | S2 eine=one>any Partei=party-contract | O2 ihre=her>its vertraglichen=contractual Verpflichtungen=obligation+PLURAL | X2 nicht=not>fail-to | V2b erfüllen=fulfill , | V endet=end-verb | S die=DEFINITE Vereinbarung=agreement | T sofort=immediately .
      also: S V T , V2 S2 O2 X2 V2b / V2 S2 O2 X2 V2b , V T S
      not: sollte eine Partei > eine Partei sollte @verb-first-in-condition / sollten eine Partei @verb-agrees / ob sollte eine Partei @word-not-needed(ob)
    remote-condition.2:
      say: V2@verb-first-in-condition sollten=should>if@remote-condition-with(sollten) | S2 Sie=you:Sie+POLITE | O2 den=DEFINITE+ACCUSATIVE Kredit=loan | X2 nicht=not>fail-to | T2 fristgerecht=on-time:fristgerecht | V2b zurückzahlen=repay , | V fallen=accrue | S zusätzliche=additional Zinsen=interest-money | Vb an=accrue+PART .
      also: S V Vb , V2 S2 O2 X2 T2 V2b
      not: zurückzahlen > zurückzuzahlen / zurückgezahlt @plain-verb-with(sollen) / zurückzahlten @one-verb-changes
    remote-condition.3:
      say: M im=in+DEFINITE unwahrscheinlichen=unlikely Fall=case@remote-condition-with(im_unwahrscheinlichen_Fall) einer=INDEFINITE+GENITIVE Streitigkeit=dispute | V vermittelt=mediate | S eine=INDEFINITE unabhängige=independent Expertin=expert:die_Expertin .
      also: S V M
    remote-condition.4:
      say: V2@verb-first-in-condition sollten=should>if@remote-condition-with(sollten) | S2 Zweifel=doubt-noun+PLURAL | M2 an=at>about der=DEFINITE+DATIVE Echtheit=authenticity des=DEFINITE+GENITIVE Gemäldes=painting | V2b aufkommen=arise , | V erstatten=refund-verb | S wir=we | O den=DEFINITE+ACCUSATIVE vollen=full>whole Preis=price .
      also: (S V O / O V S) , V2 (S2 M2) V2b / V2 M2 S2 V2b , V S O
      not: sollten Zweifel > Zweifel sollten @verb-first-in-condition / solltet Zweifel @verb-agrees / ob sollten Zweifel @word-not-needed(ob)
    remote-condition.5:
      say: V2@verb-first-in-condition sollten=should>if@remote-condition-with(sollten) | S2 die=DEFINITE Käufer=buyer+PLURAL | O2 vom=from+DEFINITE Kauf=buy+VERBAL_NOUN>sale | V2b zurücktreten=withdraw , | V würden=CONDITIONAL | S sie=they | O ihre=their Anzahlung=deposit | M unwiderruflich=irrevocably | Vb einbüßen=forfeit .
      also: V2 S2 O2 V2b , V S M O Vb / S2 V (O M) Vb , V2 S O2 V2b
    story.1:
      say: L2 bevor=before:bevor | S2 Herr_Silva=mr-silva | O2 seine=his Katze=cat | P2 bei=with:bei Mia=mia | V2 zurückließ=leave-behind+PAST , | V überreichte=hand-verb+PAST | S er=he | R ihr=she+DATIVE | O einen=INDEFINITE ausführlichen=detailed Vertrag=contract .
    story.2:
      say: S die=DEFINITE Katze=cat | V hat=have>be | O Anspruch=right-entitlement:der_Anspruch>entitled auf=on>to das=DEFINITE Sofa=sofa , | L2 und=and | S2 Sie=you:Sie+POLITE | V2 sind=be | C2 verpflichtet=obliged , | T3 um=at:um fünf=five | O3 das=DEFINITE Frühstück=breakfast | V3 zu=INFINITIVE servieren=serve .
      clauses: 2=main 3=O2
    story.3:
      say: V2@verb-first-in-condition sollten=should>if | S2 Sie=you:Sie+POLITE | X2 nicht=not>fail-to | V2b aufwachen=wake-up , | V wird=FUTURE | S die=DEFINITE Katze=cat | O ihren=her>its Unmut=grievance | T unverzüglich=immediately:unverzüglich>without+delay | Vb äußern=express .
    story.4:
      say: S Mia=mia | V gehorchte=obey+PAST | M gewissenhaft=diligently | L2 und=and | V2 kam=come+PAST>be | T2 eine=INDEFINITE ganze=whole Woche=week lang=for-duration | T2b nie=never | T2c zu_spät=late .
      clauses: 2=main
    story.5:
      say: L2 als=when-link:als | S2 Herr_Silva=mr-silva | V2 zurückkam=return+PAST , | V flehten=beg+PAST | O ihn=he | S ihre=her verblüfften=astonished Kunden=client+PLURAL | Vb an=beg+PART , | O3 den=DEFINITE Vertrag=contract | V3 zu=INFINITIVE verlängern=prolong .
      clauses: 3=Ob
  questions:
    - Wozu war Mia laut Vertrag verpflichtet? | Um fünf das Frühstück zu servieren. | Den Garten zu gießen. | Jeden Abend anzurufen.
    - Warum wollten die Kunden, dass der Vertrag weiterläuft? | Mia war endlich pünktlich. | Mia hatte ihre Preise gesenkt. | Sie spielten gern mit der Katze.

research:
  title: Forschung
  patterns:
    to-what-extent:
      name: Sagen, inwieweit etwas zutrifft
      shape:
        - S V , inwieweit S … V
        - S V nur insoweit C , als S … V
      notes: extent-with(inwieweit) indirect-question-order fixed-pair(insoweit,als)
    denying-an-inference:
      name: Einen voreiligen Schluss zurückweisen
      shape:
        - S bedeutet nicht , dass S … V
        - daraus folgt nicht , dass S … V
      notes: deny-inference-with(bedeutet_nicht) verb-last-after(dass)
  sentences:
    to-what-extent.1:
      say: S die=DEFINITE Studie=study-noun | V untersucht=examine , | M2 inwieweit=how+far>extent@extent-with(inwieweit) | S2 Schlafmangel=sleep-noun+lack-noun | O2 die=DEFINITE kognitiven=cognitive Fähigkeiten=ability+PLURAL | V2 beeinträchtigt=affect .
      clauses: 2=O
      also: M2 S2 O2 V2 , V S
      not: die kognitiven Fähigkeiten beeinträchtigt > beeinträchtigt die kognitiven Fähigkeiten @indirect-question-order / die kognitiven Fähigkeiten beeinträchtigen @verb-agrees / den kognitiven Fähigkeiten beeinträchtigt @object-case(ACCUSATIVE)
    to-what-extent.2:
      say: S wir=we | V wissen=know | T noch=yet | X@negation-after-verb nicht=not , | M2 in=in welchem=which+DATIVE Ausmaß=extent@extent-with(in_welchem_Ausmaß) | S2 Lärm=noise:der_Lärm | O2 die=DEFINITE Kommunikation=communication zwischen=between Walen=whale+PLURAL | V2 behindert=hinder .
      clauses: 2=O
      also: T V S X , M2 S2 O2 V2 / M2 S2 O2 V2 , V S T X
      not: in welchem > in welches @preposition-takes-case(in,DATIVE) / in welcher @noun-gender(Ausmaß,NEUTER) / in was @extent-with(in_welchem_Ausmaß)
    to-what-extent.3:
      say: S eine=INDEFINITE Hypothese=hypothesis | V ist=be | M nur=only insoweit=so-degree+far>extent@extent-with(insoweit) | C nützlich=useful , | L2 als=as:als>that-clause | S2 sie=she>it | O2 sich=REFLEXIVE+can | V2 überprüfen=test-verb lässt=let>can .
      also: (M V S C / C V S M) , L2 S2 O2 V2 / M , L2 S2 O2 V2 , V S C
      not: als > ob / denn / damit @fixed-pair(insoweit,als)
    to-what-extent.4:
      say: S ich=i | V hatte=have>PAST_PERFECT | Vb unterschätzt=underestimate+PARTICIPLE , | M2 wie=how sehr=very>degree@extent-with(wie_sehr) | S2 meine=my eigenen=own Vorurteile=preconception+PLURAL | O2 die=DEFINITE Ergebnisse=result+PLURAL | V2 verzerren=skew konnten=can+PAST .
      clauses: 2=O
      also: M2 S2 O2 V2 , V S Vb
    to-what-extent.5:
      say: M inwieweit=how+far>extent@extent-with(inwieweit) | V hängt=depend | S die=DEFINITE Genauigkeit=accuracy Ihrer=your:Ihr+GENITIVE Vorhersagen=forecast:die_Vorhersage+PLURAL | O von=from>on örtlichen=local meteorologischen=meteorological Daten=data | Vb ab=depend+PART ?
      also: M V S Vb O
    denying-an-inference.1:
      say: S eine=INDEFINITE Korrelation=correlation zwischen=between zwei=two Dingen=thing+PLURAL | V bedeutet=mean@deny-inference-with(bedeutet_nicht) | X@negation-after-verb nicht=not , | L2 dass=that-clause | S2 das=DEFINITE eine=one | O2 das=DEFINITE andere=other | V2 verursacht=cause .
      clauses: 2=O
      also: L2 S2 O2 V2 , V S X
      not: bedeutet nicht > nicht bedeutet @negation-after-verb / bedeutet kein / bedeutet nichts @negation-with(nicht)
    denying-an-inference.2:
      say: L2 nur=only weil=because | S2 ein=INDEFINITE namhafter=eminent Professor=professor | O2 eine=INDEFINITE Theorie=theory | V2 vertritt=support:vertreten , | V heißt=mean:heißen@deny-inference-with(heißt_noch_nicht) | S das=that:das | X@negation-after-verb [ noch=yet ] nicht=not , | L3 dass=that-clause | S3 sie=she>it | C3 richtig=correct | V3 ist=be .
      clauses: 3=O
      also:
        - nur weil ein namhafter Professor eine Theorie vertritt, ist sie noch nicht richtig.
        - eine Theorie ist noch nicht richtig, nur weil ein namhafter Professor sie vertritt.
    denying-an-inference.3:
      say: S die=DEFINITE Veränderung=change-noun | V ist=be | C fast=almost unmerklich=imperceptible , | L2 aber=but | M2 daraus=from+it>follow-logically | V2 folgt=follow-logically@deny-inference-with(daraus_folgt_nicht) | X2@negation-after-verb nicht=not , | L3 dass=that-clause | S3 wir=we | O3 sie=she>it | V3 ignorieren=ignore können=can .
      clauses: 2=main 3=S2
      also: S V C , M2 (V2 L2) X2 , L3 S3 O3 V3
      not: daraus > dafür / darüber / davon @verb-takes-preposition(folgen,aus)
    denying-an-inference.4:
      say: S der=DEFINITE Fund=find+VERBAL_NOUN dieser=this+GENITIVE Artefakte=artifact+PLURAL an=at diesem=this Ort=place>here | V beweist=prove@deny-inference-with(beweist_nicht) | X@negation-after-verb nicht=not , | L2 dass=that-clause | S2 sie=they | P2 hier=here | V2 hergestellt=make:herstellen+PARTICIPLE wurden=PASSIVE+PAST .
      clauses: 2=O
      also: L2 S2 P2 V2 , V S X
    denying-an-inference.5:
      say: M aus=from:aus so=so-degree>such dürftigen=meager Beweisen=evidence | V kann=can | S man=one-general | X nicht=not | Vb folgern=conclude@deny-inference-with(nicht_folgern) , | L2 dass=that-clause | S2 dieser=this Zusatzstoff=food-additive | C2 harmlos=harmless | V2 ist=be .
      clauses: 2=O
      also: S V (M X) Vb , L2 S2 C2 V2 / L2 S2 C2 V2 , V S M X Vb
      not: aus > an / zu / vor @verb-takes-preposition(folgern,aus)
    story.1:
      say: S Nina=nina | V maß=measure+PAST , | M2 inwieweit=how+far>extent | S2 Farben=color+PLURAL | O2 das=DEFINITE Verhalten=behavior von=of Bienen=bee+PLURAL | V2 beeinflussen=influence-verb .
      clauses: 2=O
    story.2:
      say: S ihre=her Ergebnisse=result+PLURAL | V schienen=seem+PAST | C eindeutig=unequivocal , | L2 da=because:da | S2 fast=almost jede=every Biene=bee | P2 zu=to den=DEFINITE blauen=blue Blumen=flower+PLURAL an=at>next-to Saras=sara+GENITIVE Zaun=fence | V2 flog=fly+PAST .
    story.3:
      say: S die=DEFINITE Tatsache=fact , | L2 dass=that-clause | S2 sie=they | O2 sich=REFLEXIVE+gather | P2 dort=there | V2 versammeln=gather , | V beweist=prove | X@negation-after-verb nicht=not , | L3 dass=that-clause | S3 sie=they | O3 Blau=blue | V3 bevorzugen=prefer .
      clauses: 2=in-S 3=O
    story.4:
      say: X es=it+PLACEHOLDER | V stellte=turn-out+PAST sich=REFLEXIVE | Vb heraus=turn-out+PART , | L2 dass=that-clause | S2 Saras=sara+GENITIVE kleine=small Tochter=daughter | R2 den=DEFINITE+DATIVE Bienen=bee+PLURAL | M2 klammheimlich=surreptitiously | O2 Zuckerwasser=sugar+water | V2 serviert=serve+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V überarbeitete=revise+PAST | O ihre=her Methodik=methodology | L2 und=and | V2 dankte=thank+PAST | P2 im=in+DEFINITE veröffentlichten=publish+PARTICIPLE Artikel=article | O2 ihrer=her+DATIVE jüngsten=young+SUPERLATIVE Kollegin=colleague:die_Kollegin .
      clauses: 2=main
  questions:
    - Warum versammelten sich die Bienen am Zaun? | Ein Kind gab ihnen Zuckerwasser. | Sie bevorzugten blaue Blumen. | Dort war es windstill.
    - Wem dankte Nina in ihrem Artikel? | Saras Tochter. | Ihrem Professor. | Herrn Silva.

diplomacy:
  title: Diplomatie
  patterns:
    softened-disagreement:
      name: Behutsam widersprechen
      shape:
        - ich frage mich , ob S nicht … V
        - S mag … Vb , aber …
      notes: soften-with(vielleicht) soften-with(etwas) concede-return-with(mag,aber)
    tactful-refusal:
      name: Taktvoll ablehnen
      shape:
        - S würde gern … Vb , aber leider V S …
        - sosehr S … auch V , S V …
      notes: tactful-refusal-with(leider) soften-with(würde_gern) although-with(sosehr)
  sentences:
    softened-disagreement.1:
      say: X bei_allem_Respekt=with-all-due-respect , | S ich=i | V frage=wonder@soften-with(ich_frage_mich) | O mich=REFLEXIVE+wonder , | L2 ob=whether | S2 diese=this Taktik=tactic | X2 [ nicht=not ] | C2 etwas=somewhat kontraproduktiv=counterproductive | V2 sein=be könnte=may .
      clauses: 2=Ob
      also: (X V S O / S V O X) , L2 S2 X2 C2 V2 / S V O , L2 S2 X2 C2 V2 , X / S V O , L2 S2 , X , X2 C2 V2
      not: ob > wenn @word-for-this-sense(ob,wenn) / dass / als @indirect-question-with(ob)
    softened-disagreement.2:
      say: S ich=i | V verstehe=understand | O deinen=your+ACCUSATIVE Frust=frustration , | L2 aber=but | S2 [ ich=i ] | V2 bin=be | R2 [ mir=REFLEXIVE+certain ] | X2 nicht=not | C2 sicher=certain@soften-with(nicht_sicher) , | L3 ob=whether>that-clause | S3 er=he | M3 aus=out>because-of Bosheit=malice | V3 gehandelt=act+PARTICIPLE hat=have>PERFECT .
      clauses: 2=main 3=O2
      also: (S V O / O V S) , (L2 S2 V2 R2 / S2 V2 R2 L2) X2 C2 , L3 S3 M3 V3
    softened-disagreement.3:
      say: S du=you | V magst=may:mögen@concede-return-with(magst,aber) | X durchaus=quite-possibly | Vb recht_haben=right-person:recht_haben , | L2 aber=but | V2 würde=CONDITIONAL | O2 uns=we+DATIVE | S2 ein=INDEFINITE versöhnlicherer=conciliatory+COMPARATIVE Ton=tone | X2@negation-after-verb nicht=not | M2 eher=more:eher | V2b helfen=help ?
      clauses: 2=main
      also: S V X Vb , (L2 V2 (S2 O2 X2 / O2 X2 S2 / X2 S2 O2) / V2 O2 L2 (S2 X2)) M2 V2b
      not: recht_haben > recht_hast @one-verb-changes / recht_zu_haben @plain-verb-with(mögen) / recht_sein @fixed-expression(recht_haben)
    softened-disagreement.4:
      say: S wir=we | V sehen=see | O die=DEFINITE Sache=matter | M ein_wenig=slightly@soften-with(ein_wenig) anders=differently , | L2 da=because:da | S2 Rentabilität=profitability | X2 nicht=not | C2 unser=our einziges=sole Anliegen=concern | V2 ist=be .
      also: L2 S2 X2 C2 V2 , V S O M / (O V S M / M V S O) , L2 S2 X2 C2 V2 / S V O , L2 S2 X2 C2 V2 , M
    softened-disagreement.5:
      say: X vielleicht=perhaps@soften-with(vielleicht) | V irre=mistaken:sich_irren | S ich=i | O [ mich=REFLEXIVE+mistaken:sich_irren ] , | L2 aber=but | S2 diese=this Zahlen=figure-number+PLURAL | V2 scheinen=seem | O2 Ihre=your:Ihr+POLITE Behauptung=claim-noun | X2 nicht=not | V2b zu=INFINITIVE belegen=substantiate .
      clauses: 2=main
      also: (X V S O / S V O X) , (L2 S2 V2 O2 / S2 V2 (O2 L2) / L2 O2 V2 S2) X2 V2b
      not: zu belegen > belegen @word-needed(zu) / zu belegt @verb-form-after(zu,INFINITIVE) / belegen zu @word-before-word(zu,belegen)
    tactful-refusal.1:
      say: L2 sosehr=although:sosehr@although-with(sosehr) | S2 ich=i | O2 Ihr=your:Ihr+POLITE großzügiges=generous Angebot=proposition | X2 [ auch=also ] | V2 schätze=appreciate:schätzen , | S ich=i | V muss=must | X leider=unfortunately>regret@tactful-refusal-with(leider) | Vb ablehnen=decline .
      also: L2 S2 (O2 X2) V2 , (S V X / X V S / V S X) Vb / (S V X / X V S) Vb , L2 S2 (O2 X2) V2
      not: ablehnen > abzulehnen / abgelehnt @plain-verb-with(müssen) / ablehne @one-verb-changes
    tactful-refusal.2:
      say: S wir=we | V bedauern=regret@tactful-refusal-with(bedauern) , | L2 dass=that-clause | S2 wir=we | T2 dieses=this Jahr=year | X2 nicht=not | C2 in_der_Lage=able | V2 sind=be , | O3 Ihr=your:Ihr+POLITE Festival=festival | V3 zu=INFINITIVE bezuschussen=subsidize .
      clauses: 2=O 3=O2
      also: S V , L2 S2 X2 C2 V2 , (O3 T2) V3
      not: in_der_Lage sind > sind in_der_Lage @verb-last-after(dass) / in_die_Lage sind / auf_der_Lage sind @fixed-expression(in_der_Lage_sein)
    tactful-refusal.3:
      say: S ich=i | V bin=be | C gerührt=touched | M von=by:von eurem=your:euer Vertrauen=trust-noun , | L2 aber=but | S2 ich=i | V2 möchte=want:möchten>prefer | X2 lieber=gladly+COMPARATIVE>prefer@tactful-refusal-with(lieber_nicht) nicht=not | C2 als=as:als Vermittlerin=intermediary:die_Vermittlerin | V2b auftreten=act:auftreten .
      clauses: 2=main
      also:
        - (S V (C M) / M V S C) , (L2 S2 V2 / S2 V2 L2) X2 C2 V2b
        - ich bin gerührt von eurem Vertrauen, aber als Vermittlerin möchte ich lieber nicht auftreten.
        - ich bin von eurem Vertrauen gerührt, aber als Vermittlerin möchte ich lieber nicht auftreten.
        - S V (C M) , (L2 V2) X2 C2 V2b ~S2
    tactful-refusal.4:
      say: S ich=i | V würde=CONDITIONAL | O die=DEFINITE Anthologie=anthology | X gern=gladly | Vb herausgeben=edit:herausgeben , | L2 aber=but | X2 leider=unfortunately@tactful-refusal-with(leider) | V2 ist=be | S2 mein=my Terminplan=schedule | C2 voll=full .
      clauses: 2=main
      also: (S V (O X) / X V S O / O V S X) Vb , (L2 X2 V2 S2 / L2 S2 V2 X2 / S2 V2 L2 X2 / X2 V2 (S2 L2)) C2
      not: leider ist mein Terminplan > leider mein Terminplan ist @subject-after-verb-second / leid ist mein Terminplan @word-for-this-sense(leider,leid) / leider sind mein Terminplan @verb-agrees
    tactful-refusal.5:
      say: L2 obwohl=although | S2 wir=we | O2 einer=INDEFINITE+DATIVE künftigen=future-adj Zusammenarbeit=collaboration | X2 nicht=not | C2@complement-before-verb abgeneigt=averse | V2 sind=be , | V können=can | S wir=we | O diese=this Bedingungen=terms | X leider=unfortunately@tactful-refusal-with(leider) | Xb nicht=not | Vb annehmen=accept .
      also: L2 S2 O2 X2 C2 V2 , V S X O Xb Vb / (S V (O X) / X V S O / O V S X) Xb Vb , L2 S2 O2 X2 C2 V2
    story.1:
      say: S Omar=omar , | S2 der=RELATIVE | O2 sich=REFLEXIVE>self | C2 für=for einen=INDEFINITE Gitarrenvirtuosen=guitar+virtuoso | V2 hielt=consider-regard+PAST , | V bot=offer+PAST | Vb an=offer+PART , | T3 jeden=every Abend=evening | P3 in=in Toms=tom+GENITIVE Restaurant=restaurant | V3 zu=INFINITIVE spielen=play-music .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 sosehr=although:sosehr | S2 ich=i | O2 dein=your Angebot=offer-noun | V2 schätze=value-verb , | S ich=i | V könnte=can+SUBJUNCTIVE | O deine=your Familie=family | X doch=PARTICLE nicht=not | Ob deiner=your+GENITIVE Gesellschaft=companionship | Vb berauben=deprive .
    story.3:
      say: S das=that:das | V ist=be | C rücksichtsvoll=thoughtful von=of dir=you+DATIVE , | L2 aber=but | X2 vielleicht=perhaps | V2 überschätzt=overestimate | S2 du=you | O2 unser=our Opfer=sacrifice | M2 ein_wenig=slightly .
      clauses: 2=main
    story.4:
      say: T schließlich=finally:schließlich | V gestand=confess+PAST | S Tom=tom , | L2 dass=that-clause | S2 Omars=omar+GENITIVE schwermütige=melancholy Lieder=song+PLURAL | T2 einmal=once | O2 zwei=two Gäste=guest+PLURAL>customer | V2 zum=to+DEFINITE Weinen=cry+VERBAL_NOUN gebracht=bring+PARTICIPLE>CAUSATIVE hatten=have>PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: T jetzt=now | V spielt=play-music | S Omar=omar | Tb@time-after-verb nur=only noch=still kurz=short vor=before>at Feierabend=closing-time , | L2 und=and | S2 die=DEFINITE Gäste=guest+PLURAL | V2 zerstreuen=disperse sich=REFLEXIVE | T2 binnen=within:binnen Minuten=minute+PLURAL .
      clauses: 2=main
  questions:
    - Warum lehnte Tom zunächst ab? | Omars Lieder hatten Gäste zum Weinen gebracht. | Omar verlangte zu viel Geld. | Das Restaurant war zu klein.
    - Wann spielt Omar jetzt? | Wenn das Restaurant schließt. | Zum Mittagessen. | Nur an Geburtstagen.

literature:
  title: Literatur
  patterns:
    setting-a-scene:
      name: Eine Szene schildern
      shape:
        - P V S
        - S V P , und S V P
      notes: place-first new-subject-last past-with(-te)
      forms:
        - schimmern → schimmerte
        - stehen → stand
        - riechen → roch
    foreshadowing:
      name: Kommendes andeuten
      shape:
        - T sollte S … Vb
        - S ahnte nicht , dass S … V sollte
      notes: foreshadow-with(sollte) second-verb-last
      forms:
        - es veränderte ihr Leben → es sollte ihr Leben verändern
  sentences:
    setting-a-scene.1:
      say: S der=DEFINITE See=lake | V schimmerte=shimmer+PAST@past-with(-te) | P im=in+DEFINITE Mondlicht=moonlight , | L2 und=and | S2 eine=INDEFINITE ferne=distant Glocke=bell | V2 hallte=echo-verb+PAST | P2 durch=through das=DEFINITE Tal=valley .
      clauses: 2=main
      also: (S V P / P V S) , L2 (S2 V2 P2 / P2 V2 S2) / (S2 V2 P2 / P2 V2 S2) , L2 (S V P / P V S)
    setting-a-scene.2:
      say: P am=at+DEFINITE Ende=end des=DEFINITE+GENITIVE Obstgartens=orchard | V stand=stand+PAST@stem-changes(stehen) | S@new-subject-last ein=INDEFINITE schmuckloses=austere Haus=house mit=with einer=INDEFINITE+DATIVE wackeligen=rickety Holztreppe=wooden+staircase .
      also: S V P
      not: stand > stehte @stem-changes(stehen) / standen @verb-agrees / es stand @word-not-needed(es)
    setting-a-scene.3:
      say: P draußen=outside-adv | V tobte=blow:toben+PAST | S ein=INDEFINITE Sturm=gale , | L2 während=while@whereas-with(während) | O2 sich=REFLEXIVE+huddle | P2 drinnen=inside-adv | S2 die=DEFINITE Reisenden=traveler+PLURAL | P2b um=around eine=INDEFINITE flackernde=flicker+PARTICIPLE Kerze=candle | V2 drängten=huddle+PAST .
      also: (P V S / S V P) , L2 (O2 (P2 S2) / S2 (O2 P2) / P2 S2 O2) P2b V2 / L2 (O2 (P2 S2) / S2 O2 P2) P2b V2 , V P S / L2 P S V , V2 (O2 (P2 S2) / S2 O2 P2) P2b
      not: tobte ein Sturm > ein Sturm tobte @subject-after-verb-second / war tobend ein Sturm @simple-form-for-progress / tobte einen Sturm @subject-case(NOMINATIVE)
    setting-a-scene.4:
      say: P hoch=high über=over der=DEFINITE+DATIVE schlafenden=sleep+PARTICIPLE Stadt=town | V hockte=perch+PAST@past-with(-te) | S eine=INDEFINITE einsame=solitary Eule=owl | Pb auf=on einem=INDEFINITE+DATIVE verschnörkelten=ornate Eisenbalkon=iron+balcony .
      also: P V Pb S / S V (P Pb) / Pb V (S P) / (Pb P) V S
    setting-a-scene.5:
      say: S die=DEFINITE Flut=tide | V ging=ebb+PAST | Vb zurück=ebb+PART , | L2 und=and | S2 der=DEFINITE leere=empty Hafen=harbor | V2 roch=smell+PAST@stem-changes(riechen) | M2 nach=after>of Salz=salt .
      clauses: 2=main
      also: S2 V2 M2 , L2 S V Vb / S V Vb , L2 M2 V2 S2
      not: roch nach > riechte nach @stem-changes(riechen) / roch von / roch aus @verb-takes-preposition(riechen,nach)
    foreshadowing.1:
      say: S sie=she | V ahnte=suspect:ahnen+PAST>know | X@negation-after-verb nicht=not , | L2 dass=that-clause | S2 diese=this Kleinigkeit=trifle | O2 den=DEFINITE+ACCUSATIVE Lauf=course-direction ihres=her+GENITIVE Lebens=life | V2 ändern=change sollte=should>FUTURE@foreshadow-with(sollte) .
      clauses: 2=O
      also: L2 S2 O2 V2 , V S X
      not: ändern sollte > sollte ändern @verb-last-after(dass) / zu ändern sollte / geändert sollte @plain-verb-with(sollen)
    foreshadowing.2:
      say: T Jahre=year+PLURAL später=later | V sollte=should>FUTURE@foreshadow-with(sollte) | S er=he | O sich=REFLEXIVE+remember | Ob an=at ihr=her unergründliches=inscrutable Lächeln=smile-noun | Vb erinnern=remember | L2 und=and | T2@time-before-verb endlich=finally | O2 dessen=its:dessen Bedeutung=meaning | V2@verb-after-object verstehen=understand .
      clauses: 2=main
      also: (T V S O / S V O T) Ob Vb L2 (T2 O2) V2
      not: sollte er > er sollte @subject-after-verb-second / sollten er / solltest er @verb-agrees
    foreshadowing.3:
      say: S niemand=nobody von=of uns=we+DATIVE | V ahnte=suspect:ahnen+PAST@foreshadow-with(ahnte) | T damals=at-that-time , | L2 dass=that-clause | S2 der=DEFINITE sanfte=gentle Regen=rain | O2 das=DEFINITE Jahrhunderthochwasser=century+flood | V2 ankündigte=herald+PAST .
      clauses: 2=O
      also: T V S , L2 S2 O2 V2 / L2 S2 O2 V2 , V (T S)
    foreshadowing.4:
      say: S es=it | V sollte=should>FUTURE@foreshadow-with(sollte) | C ihr=their letzter=last gemeinsamer=together:gemeinsam Sommer=summer | T vor=before dem=DEFINITE+DATIVE Zerwürfnis=rift zwischen=between ihren=their Familien=family+PLURAL | Vb sein=be .
      also: S V C Vb T / T V S C Vb / S V T C Vb
      not: sein > zu sein / gewesen @plain-verb-with(sollen) / seid @one-verb-changes
    foreshadowing.5:
      say: S die=DEFINITE Zeit=time | V sollte=should>FUTURE@foreshadow-with(sollte) | R mir=i+DATIVE | T schließlich=eventually | Vb recht_geben=vindicate , | L2 doch=but:doch | T2 an=at jenem=that:jener Abend=evening | V2 erntete=receive:ernten+PAST | S2 meine=my Warnung=warning | O2 [ nur=only ] Spott=derision .
      clauses: 2=main
      also: (S V R T / T V (S R)) Vb , L2 (T2 V2 S2 / S2 V2 T2 / V2 S2 T2) O2
    story.1:
      say: S Nebel=fog | V lag=lie+PAST | P über=over dem=DEFINITE Fluss=river , | L2 und=and | S2 eine=INDEFINITE verlorene=forlorn Gestalt=figure-person | V2 saß=sit+PAST da=there:da | L3 und=and | V3 wartete=wait+PAST | O3 auf=on>for den=DEFINITE letzten=last Bus=bus .
      clauses: 2=main 3=main
    story.2:
      say: S es=it | V war=be+PAST | C Leo=leo , | S2 der=RELATIVE | O2 über=about den=DEFINITE Roman=novel | V2 grübelte=brood+PAST , | O3 den=RELATIVE | T3 schon=already | S3 neun=nine Verlage=publisher+PLURAL | V3 abgelehnt=reject+PARTICIPLE hatten=have>PAST_PERFECT .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S er=he | V ließ=leave-behind+PAST | O das=DEFINITE Manuskript=manuscript | P auf=on der=DEFINITE Bank=bench | Vb zurück=leave-behind+PART , | V2@shared-subject nicht=not ahnend=suspect:ahnen+PARTICIPLE>know , | L3 dass=that-clause | S3 es=it | T3 binnen=within:binnen einer=one Woche=week | V3 zurückkommen=return sollte=should>FUTURE .
      clauses: 3=O2
    story.4:
      say: S der=DEFINITE Busfahrer=bus+driver | V fand=find+PAST | O es=it , | V2 las=read+PAST | O2 es=it | T2 über_Nacht=overnight | L3 und=and | V3 gab=give+PAST>hand-verb | O3 es=it | R3 seiner=his+DATIVE Tochter=daughter , einer=INDEFINITE Lektorin=editor:die_Lektorin .
      clauses: 2=main 3=main
    story.5:
      say: S es=it | V kam=return+PAST | M mit=with einem=INDEFINITE Vertrag=contract und=and einem=INDEFINITE Zettel=note des=DEFINITE+GENITIVE Fahrers=driver | Vb zurück=return+PART , | S2 der=RELATIVE | O2 eine=INDEFINITE Fortsetzung=sequel | V2 verlangte=demand+PAST .
      clauses: 2=in-M
  questions:
    - Wo ließ Leo sein Manuskript zurück? | Auf einer Bank. | Im Bus. | In der Bibliothek.
    - Wer war die Lektorin? | Die Tochter des Fahrers. | Die Frau des Fahrers. | Eine Freundin von Mia.

layers:
  title: Schachtelsätze
  patterns:
    nested-clauses:
      name: Einen Gedanken in einen anderen einbetten
      shape: S V , dass S , der … V , … V
      notes: nested-clauses verb-last-in-subclause relative-after-noun
    the-aside:
      name: Eine Randbemerkung einschieben
      shape: S , wie S … V , V …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S ich=i | V vermute=suspect , | L2 dass=that-clause | S2 der=DEFINITE Mann=man , | S3 der=RELATIVE@nested-clauses | R3 uns=we+DATIVE | O3 diese=this antike=antique Uhr=clock | V3 verkauft=sell+PARTICIPLE hat=have>PERFECT , | O2 die=DEFINITE ganze=whole Geschichte=story ihrer=her+GENITIVE>its Herkunft=origin | V2 erfunden=fabricate+PARTICIPLE hat=have>PERFECT .
      clauses: 2=O 3=in-S2
      also: ich vermute, der Mann, der uns diese antike Uhr verkauft hat, hat die ganze Geschichte ihrer Herkunft erfunden.
    nested-clauses.2:
      say: S die=DEFINITE Kuratorin=curator:die_Kuratorin | V gab=admit+PAST | Vb zu=admit+PART , | L2 dass=that-clause | S2 die=DEFINITE Vase=vase , | O3 die=RELATIVE@nested-clauses | S3 das=DEFINITE Museum=museum | V3 gekauft=buy+PARTICIPLE hatte=have>PAST_PERFECT , | C2 eine=INDEFINITE Kopie=copy-imitation | V2 war=be+PAST .
      clauses: 2=O 3=in-S2
      also: L2 S2 , O3 S3 V3 , C2 V2 , V S Vb
      not: gekauft hatte , eine Kopie war > gekauft hatte , war eine Kopie @verb-last-after(dass) / hatte gekauft , eine Kopie war @verb-last-in-subclause / gekauft hatten , eine Kopie war @verb-agrees
    nested-clauses.3:
      say: V weißt=know | S du=you , | L2 ob=whether | S2 die=DEFINITE Fahrer=driver+PLURAL , | S3 deren=whose-link+PLURAL@nested-clauses Lastwagen=truck+PLURAL | T3 gestern=yesterday | V3 zusammengestoßen=collide+PARTICIPLE sind=be>PERFECT , | T2 noch=still | P2 im=in+DEFINITE Krankenhaus=hospital | V2 liegen=lie>be ?
      clauses: 2=O 3=in-S2
      also: V S , L2 S2 T2 P2 V2 , S3 T3 V3
      not: deren > dessen @word-agrees-with(deren,Fahrer) / denen @whose-with(deren) / wessen @word-for-this-sense(deren,wessen)
    nested-clauses.4:
      say: S ich=i | V bin=be | C froh=glad , | L2 dass=that-clause | S2 das=DEFINITE Kapitel=chapter , | O3 das=RELATIVE@nested-clauses | S3 meine=my Lektorin=editor:die_Lektorin | C3 für=for überflüssig=superfluous | V3 hielt=consider-regard+PAST , | C2 zum=to+DEFINITE Liebling=favorite:der_Liebling der=DEFINITE+GENITIVE Leser=reader+PLURAL | V2 wurde=become+PAST .
      clauses: 2=O 3=in-S2
      also: C V S , L2 S2 , O3 S3 C3 V3 , C2 V2 / S V C , L2 S2 C2 V2 , O3 S3 C3 V3
    nested-clauses.5:
      say: S Ärzte=doctor+PLURAL | V warnen=warn , | L2 dass=that-clause | S2 Menschen=people:die_Menschen , | S3 die=RELATIVE@nested-clauses | M3 zu=too wenig=little-amount | V3 schlafen=sleep , | C2 anfälliger=prone+COMPARATIVE | M2 für=for Infektionen=infection+PLURAL | V2 sind=be .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , S3 M3 V3 , (M2 C2 V2 / C2 V2 M2)
        - "Ärzte warnen: Menschen, die zu wenig schlafen, sind anfälliger für Infektionen."
      not: zu wenig schlafen , anfälliger für Infektionen sind > zu wenig schlafen , sind anfälliger für Infektionen @verb-last-after(dass) / schlafen zu wenig , anfälliger für Infektionen sind @verb-last-in-subclause / zu wenig schläft , anfälliger für Infektionen sind @verb-agrees
    the-aside.1:
      say: S die=DEFINITE Entscheidung=decision , | X@aside-after-phrase das=that:das@extra-information muss=must man=one-general sagen=say , | V wurde=PASSIVE+PAST | M zu=too schnell=quickly und=and ohne=without jede=every>any Rücksprache=consultation | Vb getroffen=make:treffen+PARTICIPLE .
      also:
        - S V , X , M Vb / S V M Vb , X / X , S V M Vb
        - man muss sagen, die Entscheidung wurde zu schnell und ohne jede Rücksprache getroffen.
        - die Entscheidung, das muss man sagen, wurde ohne jede Rücksprache und zu schnell getroffen.
        - die Entscheidung wurde, man muss das sagen, zu schnell und ohne jede Rücksprache getroffen.
      not: das muss man sagen > das man muss sagen @verb-second / das muss man zu sagen @plain-verb-with(müssen) / das müssen man sagen @verb-agrees
    the-aside.2:
      say: S mein=my älterer_Bruder=older-brother , | S2 der=RELATIVE | X2 übrigens=incidentally@extra-information | O2 lange=long Reden=speech+PLURAL | V2 verabscheut=abhor , | V sprach=speak+PAST | T fast=almost zwei=two Stunden=hour+PLURAL .
      clauses: 2=in-S
      also: S , S2 O2 X2 V2 , V T / T V S , S2 (X2 O2) V2
      not: der übrigens lange Reden verabscheut > der übrigens verabscheut lange Reden @verb-last-in-subclause / wer übrigens lange Reden verabscheut @word-for-this-sense(der,wer) / den übrigens lange Reden verabscheut @relative-word-form
    the-aside.3:
      say: S die=DEFINITE Bergstraße=mountain+road | V ist=be , | L2 wie=as@extra-information | S2 Sie=you:Sie+POLITE | O2 sich=REFLEXIVE+remember | X2 wahrscheinlich=probably | V2 erinnern=remember , | T im=in+DEFINITE Winter=winter | X bekanntermaßen=notoriously | C tückisch=treacherous .
      also: (S V , L2 S2 O2 X2 V2 , / S , L2 S2 O2 X2 V2 , V / L2 S2 O2 X2 V2 , V S) ((T X) C / X C T) / (S V (T X) / T V S X) C , L2 S2 O2 X2 V2 / T V S , L2 S2 O2 X2 V2 , X C
      not: sich wahrscheinlich erinnern > erinnern sich wahrscheinlich @verb-last-after(wie) / Ihnen wahrscheinlich erinnern @reflexive-verb(sich) / sich wahrscheinlich erinnert @verb-agrees
    the-aside.4:
      say: S ihre=her Ähnlichkeit=resemblance mit=with ihrer=her+DATIVE Mutter=mother | V ist=be – | L2@extra-information und=and | S2 ich=i | V2 übertreibe=exaggerate | X2 nicht=not – | C geradezu=really:geradezu unheimlich=uncanny .
      clauses: 2=main
      also: S – L2 S2 V2 X2 – V C / S V C , L2 S2 V2 X2
    the-aside.5:
      say: S unsere=our Methode=method , | L2 wenn=if@extra-information | S2 man=one-general | O2 sie=she>it | X2 [ denn=PARTICLE ] | C2 so=thus>method | V2 nennen=call-name kann=can , | V@verb-after-subject war=be+PAST | T anfangs=at-first | C ziemlich=rather planlos=haphazard .
      also: (T V S , L2 S2 O2 X2 C2 V2 , C / S V , L2 S2 O2 X2 C2 V2 , T C) / (S V T / T V S) C , L2 S2 O2 X2 C2 V2
    story.1:
      say: S Leo=leo | V fürchtete=fear-verb+PAST , | L2 dass=that-clause | S2 die=DEFINITE Freunde=friend+PLURAL , | S3 die=RELATIVE | O3 ihn=he | O3b zu=to seinen=his Figuren=character-story+PLURAL | V3 inspiriert=inspire+PARTICIPLE hatten=have>PAST_PERFECT , | R2 ihm=he+DATIVE | O2 ihre=their Porträts=portrait+PLURAL | V2 übel_nehmen=resent würden=CONDITIONAL .
      clauses: 2=O 3=in-S2
    story.2:
      say: S der=DEFINITE Roman=novel , | X@aside-after-phrase das=that:das muss=must man=one-general zugeben=admit , | V beschrieb=describe+PAST | M ausführlich=in-detail | O all=all ihre=their Eigenheiten=idiosyncrasy+PLURAL .
    story.3:
      say: M zu=to seiner=his Bestürzung=consternation | V bat=ask-request+PAST | O ihn=he | S Frau_Novak=ms-novak , das=DEFINITE Vorbild=model-original für=for seine=his hochmütige=haughty Königin=queen , | P zu=to sich=REFLEXIVE>see .
    story.4:
      say: S ich=i | V finde=find>think , | L2 dass=that-clause | S2 die=DEFINITE Königin=queen , | O3 die=RELATIVE | S3 alle=everyone | C3 schwierig=difficult | V3 nennen=call-name , | C2 Ihre=your:Ihr+POLITE einzige=sole vernünftige=sensible Figur=character-story | V2 ist=be .
      clauses: 2=O 3=in-S2
    story.5:
      say: T dann=then | V überreichte=hand-verb+PAST | S sie=she | R ihm=he+DATIVE | M ohne=without ein=INDEFINITE Wort=word des=DEFINITE+GENITIVE Vorwurfs=reproach | O eine=INDEFINITE Liste=list mit=with vierzig=forty Rechtschreibfehlern=spelling+mistake+PLURAL .
  questions:
    - Wie fand Frau Novak die Königin? | Vernünftig. | Grausam. | Langweilig.
    - Was überreichte sie Leo? | Eine Liste mit Fehlern. | Einen Brief von ihrem Anwalt. | Ein Buch zum Signieren.

near-misses:
  title: Um ein Haar
  patterns:
    deciding-factor:
      name: Sagen, was den Ausschlag gab
      shape:
        - wäre S nicht gewesen , hätte S … Vb
        - ohne M hätte S … Vb
      notes: were-it-not-with(wäre_…_nicht) were-it-not-with(ohne) verb-first-in-condition
    on-the-verge:
      name: Sagen, dass etwas kurz bevorsteht
      shape:
        - S steht kurz vor …
        - S ist kurz davor , … zu V
      notes: on-the-verge-with(kurz_vor) on-the-verge-with(kurz_davor) preposition-takes-case(vor,DATIVE)
      forms:
        - drauf und dran sein, etwas zu tun
        - den Tränen nahe sein
  sentences:
    deciding-factor.1:
      say: V2@verb-first-in-condition gäbe=exist+SUBJUNCTIVE>be@were-it-not-with(gäbe_es_…_nicht) | S2 es=it+PLACEHOLDER | O2 den=DEFINITE+ACCUSATIVE jährlichen=annual Zuschuss=subsidy | X2 nicht=not , | V hätte=have+SUBJUNCTIVE>CONDITIONAL | S das=DEFINITE Theater=theater | T längst=long-ago | Vb geschlossen=close+PARTICIPLE .
      also: V2 S2 X2 O2 , V S T Vb / (S V T / T V S) Vb , V2 S2 (O2 X2)
      not: gäbe es > gab es / gibt es @subjunctive-for-unreal / es gäbe @verb-first-in-condition
    deciding-factor.2:
      say: V2@verb-first-in-condition wäre=be+SUBJUNCTIVE>PERFECT@were-it-not-with(wäre_…_nicht_gewesen) | S2 Ihr=your:Ihr+POLITE weiser=wise Rat=counsel | X2 nicht=not | V2b gewesen=be+PARTICIPLE , | V hätte=have+SUBJUNCTIVE>CONDITIONAL | S ich=i | O diesen=this>that Vertrag=contract | Vb unterschrieben=sign+PARTICIPLE .
      also: V2 (S2 X2) V2b , (V S) O Vb / (S V O / O V S) Vb , V2 (S2 X2) V2b
      not: wäre > war @subjunctive-for-unreal / hätte @auxiliary-choice(gewesen,sein) / würde @unreal-past-with(wäre)
    deciding-factor.3:
      say: V2@verb-first-in-condition wäre=be+SUBJUNCTIVE@were-it-not-with(wäre_nicht) | X2 nicht=not | S2 die=DEFINITE tägliche=daily Plackerei=drudgery mit=with dem=DEFINITE+DATIVE Abwasch=dishes:der_Abwasch , | V wäre=be+SUBJUNCTIVE | S mein=my Job=job | C perfekt=perfect .
      also: V2 S2 X2 , V S C / (S V C / C V S) , V2 (X2 S2)
    deciding-factor.4:
      say: M ohne=without@were-it-not-with(ohne) die=DEFINITE bemerkenswerte=remarkable Gewandtheit=agility unserer=our+GENITIVE Torhüterin=goalkeeper:die_Torhüterin | V hätten=have+SUBJUNCTIVE>CONDITIONAL | S wir=we | O das=DEFINITE Finale=final-match | Vb verloren=lose-game+PARTICIPLE .
      also: (S V (O M) / O V S M) Vb / S V O Vb M
      not: hätten wir > hatten wir @subjunctive-for-unreal / wären wir @auxiliary-choice(verlieren,haben) / wir hätten @subject-after-verb-second
    deciding-factor.5:
      say: L2 wenn=if | S2 seine=his Schüchternheit=timidity | X2 nicht=not | V2 wäre=be+SUBJUNCTIVE@were-it-not-with(wenn_…_nicht_wäre) , | V wüssten=know+SUBJUNCTIVE | S alle=everyone | O von=of>about seiner=his+DATIVE Begabung=aptitude für=for Musik=music .
      also:
        - (S V O / O V S) , L2 S2 X2 V2 / L2 X2 S2 V2 , V S O / S V O , L2 X2 S2 V2
        - wäre seine Schüchternheit nicht, wüssten alle von seiner Begabung für Musik.
        - wäre nicht seine Schüchternheit, wüssten alle von seiner Begabung für Musik.
    on-the-verge.1:
      say: S die=DEFINITE Firma=company | V stand=stand+PAST>be | C kurz=short>verge@on-the-verge-with(kurz_vor) vor=before dem=DEFINITE+DATIVE Zusammenbruch=collapse-noun , | L2 als=when-link:als | S2 eine=INDEFINITE Wohltäterin=philanthropist:die_Wohltäterin | O2 ihre=her>its Schulden=debt | V2 bezahlte=pay+PAST .
      also: L2 S2 O2 V2 , V S C / C V S , L2 S2 O2 V2 / L2 S C V , V2 S2 O2
      not: vor dem > vor den @preposition-takes-case(vor,DATIVE) / bevor dem @word-for-this-sense(vor,bevor) / davor dem @word-for-this-sense(vor,davor)
    on-the-verge.2:
      say: S diese=this Flüsse=river+PLURAL | V wimmelten=teem+PAST | T einst=formerly:einst | O von=of>with Fischen=fish+PLURAL , | S2 die=RELATIVE | T2 heute=today>now | C2 kurz=short>verge@on-the-verge-with(kurz_vor) vor=before dem=DEFINITE+DATIVE Aussterben=extinction | V2 stehen=stand>be .
      clauses: 2=in-O
      also: T V S O , S2 T2 C2 V2
    on-the-verge.3:
      say: S ich=i | V war=be+PAST | C drauf_und_dran=about-to:drauf_und_dran>verge@on-the-verge-with(drauf_und_dran) , | O2 meinen=my+ACCUSATIVE Assistenten=assistant | V2 zurechtzuweisen=rebuke+INFINITIVE , | L3 als=when-link:als | S3 ich=i | O3 meinen=my+ACCUSATIVE eigenen=own Fehler=mistake | V3 bemerkte=notice+PAST .
      clauses: 2=O
      also: L3 S3 O3 V3 , V S C , O2 V2 / L3 S C V , O2 V2 , V3 S3 O3
      not: zurechtzuweisen > zurechtweisen / zurechtweisend @verb-linker(zu) / zu zurechtweisen @word-before-word(zurecht,zu)
    on-the-verge.4:
      say: T nach=after Jahren=year+PLURAL der=DEFINITE+GENITIVE Spekulation=conjecture | V stehen=stand>be | S [ die=DEFINITE ] Wissenschaftler=scientist+PLURAL | C kurz_davor=about-to>verge@on-the-verge-with(kurz_davor) , | O2 das=DEFINITE Rätsel=mystery | V2 zu=INFINITIVE lösen=unravel .
      clauses: 2=O
      also: S V T C , O2 V2 / S V C , (O2 T) V2
      not: kurz_davor > kurz_vor / kurz_bevor / kurz_vorher @on-the-verge-with(kurz_davor)
    on-the-verge.5:
      say: S sie=she | V war=be+PAST | M über=about>by die=DEFINITE Nachricht=news | C so=so-degree glücklich=happy>elated , | L2 dass=that-clause | S2 sie=she | C2 den=DEFINITE+DATIVE Tränen=tear+PLURAL nahe=near-adj>verge@on-the-verge-with(nahe) | V2 war=be+PAST .
      also: (S V C M / M V S C / C V S M) , L2 S2 C2 V2
    story.1:
      say: S Tom=tom | V war=be+PAST | C kurz=short>verge vor=before dem=DEFINITE Einschlafen=fall-asleep+VERBAL_NOUN , | L2 als=when-link:als | S2 sein=his Hund=dog | M2 wie_verrückt=hysterically | V2@verb-last-after(als) zu=INFINITIVE bellen=bark begann=begin+PAST .
    story.2:
      say: M außerstande=unable , | O2 das=DEFINITE Tier=animal | V2 zu=INFINITIVE beruhigen=calm-verb , | V folgte=follow+PAST | S er=he | O ihm=it+DATIVE | Mb widerwillig=reluctantly | P zum=to+DEFINITE Restaurant=restaurant .
      clauses: 2=in-M
    story.3:
      say: P in=in der=DEFINITE Küche=kitchen | V war=be+PAST | S ein=INDEFINITE angesengtes=singe+PARTICIPLE Handtuch=towel auf=on dem=DEFINITE heißen=hot Herd=stove | C kurz_davor=about-to , | V2 Feuer_zu_fangen=catch-fire+INFINITIVE .
      clauses: 2=O
    story.4:
      say: V2@verb-first-in-condition wäre=be+SUBJUNCTIVE>PERFECT | S2 sein=his heldenhafter=heroic Hund=dog | X2 nicht=not | V2b gewesen=be+PARTICIPLE , | V hätte=have+SUBJUNCTIVE>CONDITIONAL | S Tom=tom | O alles=everything | Vb verloren=lose+PARTICIPLE .
    story.5:
      say: S der=DEFINITE Held=hero-brave | L jedoch=however | V hatte=have>PAST_PERFECT | O den=DEFINITE Herd=stove | Vb ignoriert=ignore+PARTICIPLE | L2 und=and | V2 blickte=gaze+PAST | M2 sehnsüchtig=wistfully | P2 zum=to+DEFINITE Kühlschrank=refrigerator .
      clauses: 2=main
  questions:
    - Was hätte beinahe Feuer gefangen? | Ein Handtuch. | Ein Vorhang. | Eine Speisekarte.
    - Wofür interessierte sich der Hund wirklich? | Für den Kühlschrank. | Für den Rauch. | Für eine Katze vor der Tür.

economy:
  title: Knapp formuliert
  patterns:
    leaving-out-repeats:
      name: Wiederholungen weglassen
      shape: S V O , S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Der Reihe nach zurückverweisen
      shape:
        - Ersteres … , Letzteres …
        - S und S V O beziehungsweise O
      notes: former-latter-with(Ersteres,Letzteres) respectively-with(beziehungsweise)
      forms:
        - der Hund → Ersterer, Letzterer
        - die Katze → Erstere, Letztere
  sentences:
    leaving-out-repeats.1:
      say: S manche=some:manche [ Menschen=people:die_Menschen ] | V finden=find | O [ ihr=their ] Glück=happiness | P in=in der=DEFINITE+DATIVE Spontaneität=spontaneity , | S2 andere=other@repeat-left-out | P2 in=in einer=INDEFINITE+DATIVE sorgfältig=carefully:sorgfältig geplanten=plan-verb+PARTICIPLE Routine=routine .
      clauses: 2=main
      also: (S V P O / O V S P) , S2 P2 / S V O P2 , S2 P
      not: andere > anderen / anderer @subject-case(NOMINATIVE) / andere tun @word-not-needed(tun)
    leaving-out-repeats.2:
      say: S meine=my jüngere_Schwester=younger-sister | V hat=have | O ein=INDEFINITE Händchen=knack:das_Händchen | M für=for Naturwissenschaften=science:die_Naturwissenschaft+PLURAL | L2 und=and | S2 ich=i@repeat-left-out | M2@repeat-left-out fürs=for+DEFINITE Kochen=cooking .
      clauses: 2=main
      also: S V M O L2 S2 M2
      not: ich > mich / mir @subject-case(NOMINATIVE) / ich tue @word-not-needed(tue)
    leaving-out-repeats.3:
      say: S der=DEFINITE erste=first Kritiker=critic | V nannte=call-name+PAST | O den=DEFINITE+ACCUSATIVE Roman=novel | C poetisch=lyrical , | S2 der=DEFINITE zweite=second@repeat-left-out | C2 sentimental=sentimental | L3 und=and | S3 der=DEFINITE dritte=third | C3 ermüdend=tedious .
      clauses: 2=main 3=main
      also: O V S C , S2 C2 L3 S3 C3 / C V S O , C2 S2 L3 C3 S3
      not: der zweite > den zweiten / dem zweiten @subject-case(NOMINATIVE) / der zweiter @adjective-ending-after(der)
    leaving-out-repeats.4:
      say: M für=for die=DEFINITE Präsentation=presentation | V haben=have>PERFECT | S wir=we | O zwei=two Stunden=hour+PLURAL | Vb vorgesehen=allot+PARTICIPLE , | M2@repeat-left-out für=for Fragen=question+PLURAL@parallel-halves | O2@repeat-left-out nur=only zehn=ten Minuten=minute+PLURAL .
      clauses: 2=main
      also: (M V S O / S V (O M) / O V S M) Vb , (M2 O2)
    leaving-out-repeats.5:
      say: S sie=she | V hätte=have+SUBJUNCTIVE>PERFECT | O eine=INDEFINITE Krankheit=illness | Vb vortäuschen=feign können=can , | L2 um=so-that:um_…_zu | O2 der=DEFINITE+DATIVE Besprechung=meeting | V2 zu=INFINITIVE entgehen=avoid:entgehen , | L3 aber=but | S3 [ sie=she ] | V3 wollte=want+PAST>choose@repeat-left-out | X3 nicht=not .
      clauses: 3=main
      also: (S V O Vb , L2 O2 V2 / L2 O2 V2 , V S O Vb / S V , L2 O2 V2 , O Vb) , (L3 S3 V3 / S3 V3 L3) X3
    former-and-latter.1:
      say: S ich=i | V habe=have | O eine=INDEFINITE Katze=cat und=and einen=INDEFINITE+ACCUSATIVE Hund=dog ; | S2 Erstere=former-first+FEMININE@former-latter-with(Erstere,Letzterer) | V2 [ ist=be ] | C2 faul=lazy , | S3 Letzterer=latter+MASCULINE | C3 lebhaft=energetic .
      clauses: 2=main 3=main
      also: S V O ; S3 V2 C3 , S2 C2
      not: Letzterer > Letztere @noun-gender(Hund,MASCULINE) / Letzteren @subject-case(NOMINATIVE) / Späterer @former-latter-with(Erstere,Letzterer)
    former-and-latter.2:
      say: S das=DEFINITE Hauptgebäude=main+building und=and der=DEFINITE Anbau=annex | V haben=have | O zwanzig=twenty beziehungsweise=respectively@respectively-with(beziehungsweise) zwölf=twelve Zimmer=room+PLURAL .
      also:
        - O V S
        - der Anbau und das Hauptgebäude haben zwölf beziehungsweise zwanzig Zimmer.
      not: beziehungsweise zwölf Zimmer > und zwölf Zimmer beziehungsweise @word-before-word(beziehungsweise,zwölf) / respektvoll zwölf Zimmer / bezüglich zwölf Zimmer @respectively-with(beziehungsweise)
    former-and-latter.3:
      say: L2 wenn=if | S2 ich=i | O2 zwischen=between Schmeichelei=flattery und=and ehrlicher=candid Kritik=criticism | V2 wählen=choose muss=must , | V bevorzuge=prefer | S ich=i | O Letzteres=latter@former-latter-with(Ersteres,Letzteres) .
      also:
        - S V O , L2 S2 O2 V2 / L2 S2 V2 O2 , V S O / S V , L2 S2 O2 V2 , O
        - muss ich zwischen Schmeichelei und ehrlicher Kritik wählen, bevorzuge ich Letzteres.
        - O V S , L2 S2 O2 V2
      not: Letzteres > Letztes / Späteres @former-latter-with(Ersteres,Letzteres) / Letzterem @object-case(ACCUSATIVE)
    former-and-latter.4:
      say: S ihr=their Sohn=son und=and ihre=their Tochter=daughter | V studieren=study | O Zoologie=zoology beziehungsweise=respectively@respectively-with(beziehungsweise) Anthropologie=anthropology .
      also:
        - O V S
        - ihre Tochter und ihr Sohn studieren Anthropologie beziehungsweise Zoologie.
    former-and-latter.5:
      say: S wir=we | V haben=have>PERFECT | O sowohl=both:sowohl Holz=wood als_auch=and:als_auch Stahl=steel | Vb erwogen=consider+PARTICIPLE , | L2 aber=but | S2 nur=only Letzterer=latter+MASCULINE@former-latter-with(Ersteres,Letzterer) | V2 war=be+PAST | C2 ausreichend=sufficiently haltbar=durable .
      clauses: 2=main
      also: (S V O / O V S) Vb , (L2 S2 V2 C2 / S2 V2 L2 C2 / L2 C2 V2 S2 / C2 V2 L2 S2)
    story.1:
      say: S Tom=tom und=and Omar=omar | V nahmen=take-part+PAST | O am=at+DEFINITE Suppenwettbewerb=soup+contest | Vb teil=take-part+PART , | S2 Ersterer=former-first | M2@repeat-left-out selbstbewusst=confidently , | S3 Letzterer=latter | M3@repeat-left-out aus_Versehen=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V brachte=bring:mitbringen+PAST | O eine=INDEFINITE stattliche=formidable Sammlung=collection seltener=rare Gewürze=spice+PLURAL | Vb mit=bring:mitbringen+PART , | S2 Omar=omar | O2@repeat-left-out eine=INDEFINITE einzige=sole Zwiebel=onion .
      clauses: 2=main
    story.3:
      say: M zum=to+DEFINITE Erstaunen=amazement aller=everyone+GENITIVE | V belegten=finish-rank+PAST | S der=DEFINITE Koch=cook-noun und=and der=DEFINITE Lehrer=teacher | O den=DEFINITE zweiten=second beziehungsweise=respectively ersten=first Platz=place:der_Platz .
    story.4:
      say: M entsetzt=aghast | V entdeckte=discover+PAST | S Omar=omar , | L2 dass=that-clause | S2 er=he | O2 Toms=tom+GENITIVE Reservetopf=spare+pot | R2 zu=to den=DEFINITE Preisrichtern=judge-contest+PLURAL | V2 getragen=carry+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V trug=carry+PAST>be | O die=DEFINITE Niederlage=lose-game:die_Niederlage gegen=against sich=REFLEXIVE selbst=self | M großmütig=magnanimous , | L2 also=so:also | V2 behielt=keep+PAST | S2 er=he | O2 die=DEFINITE Medaille=medal | L3 und=and | S3 Omar=omar | O3@repeat-left-out die=DEFINITE Blumen=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Warum hat Omar gewonnen? | Er servierte aus Versehen Toms Suppe. | Er verwendete seltene Gewürze. | Die Preisrichter liebten Zwiebeln.
    - Was behielt Omar? | Die Blumen. | Die Medaille. | Den Topf.

the-last-word:
  title: Das letzte Wort
  patterns:
    conceding-then-returning:
      name: Etwas einräumen und zum eigenen Standpunkt zurückkehren
      shape:
        - zwar V S … , aber S V …
        - S mag … Vb , doch S V …
      notes: concede-return-with(zwar,aber) concede-return-with(mag,doch) subject-after-verb-second
    all-the-more:
      name: Einen verstärkenden Grund nennen
      shape: S V umso C+er , als S … V
      notes: all-the-more-with(umso) fixed-pair(umso,als) verb-last-after(als)
      forms:
        - bemerkenswert → umso bemerkenswerter
        - sehr → umso mehr
  sentences:
    conceding-then-returning.1:
      say: X zwar=admittedly:zwar@concede-return-with(zwar,aber) | V ist=be | S die=DEFINITE Methode=method | C veraltet=outmoded , | L2 aber=but | S2 [ sie=she>it ] | V2 funktioniert=work-function | T2 immer_noch=still:immer_noch | M2 besser=well+COMPARATIVE | M2b als=than jede=every>any andere=other .
      clauses: 2=main
      also: (X V S C / S V X C / C V S X) , (L2 S2 V2 / S2 V2 L2) T2 M2 M2b
      not: ist die Methode veraltet , aber > die Methode ist veraltet , aber @subject-after-verb-second / ist die Methode veraltet , sondern / ist die Methode veraltet , oder @fixed-pair(zwar,aber)
    conceding-then-returning.2:
      say: X es=it+PLACEHOLDER | V stimmt=be+true@concede-return-with(es_stimmt,doch) , | L2 dass=that-clause | S2 viele=many Aufgaben=task+PLURAL | V2 automatisiert=automate+PARTICIPLE werden=PASSIVE können=can , | L3 doch=but:doch | S3 das=DEFINITE menschliche=human Urteilsvermögen=judgment | V3 bleibt=remain | C3 entscheidend=paramount .
      clauses: 2=S 3=main
      also:
        - X V , L2 S2 V2 , L3 (V3 S3 C3 / C3 V3 S3)
        - es stimmt, viele Aufgaben können automatisiert werden, doch das menschliche Urteilsvermögen bleibt entscheidend.
    conceding-then-returning.3:
      say: S er=he | V mag=may:mögen@concede-return-with(mag,aber) | C ein=INDEFINITE Einsiedler=recluse | Vb sein=be , | L2 aber=but | S2 er=he | V2 hat=have>PERFECT | O2 sich=REFLEXIVE+refuse | T2 nie=never | V2b geweigert=refuse+PARTICIPLE , | O3 einem=INDEFINITE+DATIVE Nachbarn=neighbor | V3 zu=INFINITIVE helfen=help .
      clauses: 2=main 3=O2b
      also: (S V C / C V S) Vb , (L2 S2 V2 O2 T2 / S2 V2 O2 L2 T2 / L2 T2 V2 S2 O2) V2b , O3 V3
      not: sein > sind @one-verb-changes / zu sein @plain-verb-with(mögen) / sei @one-verb-changes
    conceding-then-returning.4:
      say: S ich=i | V gebe=concede:zugeben@concede-return-with(ich_gebe_zu,aber) | Vb zu=concede:zugeben+PART , | L2 dass=that-clause | S2 du=you | C2 müde=tired | V2 warst=be+PAST , | L3 aber=but | S3 das=that:das | V3 entschuldigt=excuse-verb | O3 deine=your abfälligen=disparaging Bemerkungen=remark+PLURAL | X3 nicht=not .
      clauses: 2=O 3=main
      also:
        - S V Vb , L2 S2 C2 V2 , (L3 S3 V3 (O3 X3) / S3 V3 L3 (O3 X3) / S3 V3 O3 L3 X3 / L3 O3 V3 S3 X3)
        - ich gebe zu, du warst müde, aber das entschuldigt deine abfälligen Bemerkungen nicht.
        - ich gebe zu, du warst müde, aber das entschuldigt nicht deine abfälligen Bemerkungen.
      not: aber das entschuldigt > aber entschuldigt das @linker-between-clauses / sondern das entschuldigt @word-for-this-sense(aber,sondern) / aber das entschuldigen @verb-agrees
    conceding-then-returning.5:
      say: X natürlich=of-course@concede-return-with(natürlich,aber) | V hatten=have+PAST | S wir=we | O [ unsere=our ] Bedenken=qualm , | L2 aber=but | C2 Tatsache=fact | V2 bleibt=remain , | L3 dass=that-clause | S3 der=DEFINITE Plan=plan | V3 aufgegangen=succeed:aufgehen+PARTICIPLE ist=be>PERFECT .
      clauses: 2=main 3=S2
      also: (X V S O / S V X O / O V S X) , (L2 C2 V2 / C2 (V2 L2)) , L3 S3 V3
    all-the-more.1:
      say: S ihr=her Erfolg=success | V ist=be | C umso=all-the-more:umso@all-the-more-with(umso) bemerkenswerter=remarkable+COMPARATIVE , | L2 als=as:als>because | S2 sie=she | O2 niemanden=nobody | V2 hatte=have+PAST , | O3 dem=RELATIVE+DATIVE | S3 sie=she | V3 nacheifern=emulate konnte=can+PAST .
      clauses: 3=in-O2
      also: C V S , L2 S2 O2 V2 , O3 S3 V3
      not: umso bemerkenswerter > umso bemerkenswert / umso bemerkenswertesten @form-needed(COMPARATIVE) / alles bemerkenswerter @all-the-more-with(umso)
    all-the-more.2:
      say: S die=DEFINITE Stille=silence | V war=be+PAST | C umso=all-the-more:umso@all-the-more-with(umso) beunruhigender=unnerving+COMPARATIVE , | L2 als=as:als>because | S2 das=DEFINITE Haus=house | C2 voller=full Kinder=child+PLURAL | V2 war=be+PAST .
      also: C V S , L2 S2 C2 V2
      not: als > wie / dass / ob @fixed-pair(umso,als)
    all-the-more.3:
      say: S ich=i | V schätze=value-verb | O Ihren=your:Ihr+POLITE Besuch=visit-noun | M umso_mehr=all-the-more@all-the-more-with(umso_mehr) , | L2 weil=because | S2 Sie=you:Sie+POLITE | C2 so=so-degree beschäftigt=busy | V2 sind=be .
      also: (O V S M / M V S O) , L2 S2 C2 V2 / L2 S2 C2 V2 , V S O M
    all-the-more.4:
      say: S der=DEFINITE Fehler=mistake | V ist=be | C umso=all-the-more:umso@all-the-more-with(umso) ironischer=ironic+COMPARATIVE , | L2 als=as:als>because | S2 er=he>it | P2 in=in einem=INDEFINITE+DATIVE Buch=book über=about Genauigkeit=accuracy | V2 steht=stand>appear .
      also: C V S , L2 S2 P2 V2
    all-the-more.5:
      say: S wir=we | V brauchen=need | O diese=this Bibliothek=library | M umso_mehr=all-the-more@all-the-more-with(umso_mehr) , | L2 als=as:als>because | S2@subject-first es=it>exist+PLACEHOLDER | P2 in=in der=DEFINITE+DATIVE Umgebung=vicinity | O2 keine=none andere=other | V2 gibt=exist .
      also: (S V O M / O V S M / M V S O) , L2 S2 (P2 O2) V2
      not: umso_mehr > umso_viel / alles_mehr / je_mehr @all-the-more-with(umso_mehr)
    story.1:
      say: T zehn=ten Jahre=year+PLURAL nach=after ihrer=her Ankunft=arrive+VERBAL_NOUN in=in der=DEFINITE Stadt=town | V lud=invite+PAST | S Mia=mia | O alle=all ihre=her Freunde=friend+PLURAL | P zum=to+DEFINITE Abendessen=dinner | Vb ein=invite+PART .
    story.2:
      say: X zwar=admittedly:zwar | V habe=have>PERFECT | S ich=i | O Sie=you-plural:Sie+POLITE | T oft=often | Vb warten=wait lassen=let>CAUSATIVE , | L2 aber=but | T2 heute_Abend=tonight | V2 bin=be>PERFECT | S2 ich=i | C2 als=as:als Erste=first | V2b angekommen=arrive+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: S Ihre=your:Ihr+POLITE Freundschaft=friendship | V ist=be | C umso=all-the-more:umso kostbarer=precious+COMPARATIVE , | L2 weil=because | S2 ich=i | C2 als=as:als Fremde=stranger:die_Fremde | V2 hierhergekommen=here+come+PARTICIPLE bin=be>PERFECT .
    story.4:
      say: M in=in stillschweigendem=tacit Einvernehmen=agreement:das_Einvernehmen | V erwähnte=mention+PAST | S niemand=nobody , | L2 dass=that-clause | S2 Leo=leo | O2 ihre=her Armbanduhr=watch-noun | M2 eine=one Stunde=hour | V2 vorgestellt=ahead+set-clock+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: S Sie=you:Sie+POLITE | V mögen=may:mögen | X nicht=not | T immer=always | C pünktlich=punctual | Vb sein=be , | Xb@address-last liebe=dear Mia=mia , | L2 aber=but | S2 Sie=you:Sie+POLITE | V2 waren=be+PAST | O2 das=DEFINITE Warten=wait-noun | T2 immer=always | C2@complement-after-verb wert=worth .
      clauses: 2=main
  questions:
    - Was feierte Mia? | Zehn Jahre in der Stadt. | Ihren Geburtstag. | Ihr neues Atelier.
    - Warum kam sie als Erste an? | Leo hatte ihre Uhr verstellt. | Sie hatte ein Taxi genommen. | Die anderen hatten sich verirrt.
