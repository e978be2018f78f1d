imagining:
  title: Gedankenspiele
  patterns:
    unreal-condition:
      name: Sich eine andere Situation vorstellen
      shape: wenn S … hätte , würde S … Vb
      notes: subjunctive-for-unreal unreal-result-with(würde) verb-first-after-clause
      forms:
        - hat → hätte
        - ist → wäre
        - lernt → würde lernen
    making-wishes:
      name: Sich etwas wünschen
      shape: ich wünschte , S hätte …
      notes: wish-with(wünschte) subjunctive-for-unreal no-linker-needed
      forms:
        - ich habe → ich hätte
        - er ist → er wäre
        - du kannst → du könntest
  sentences:
    unreal-condition.1:
      say: L2 wenn=if | S2 ich=i | O2 mehr=more Zeit=time | V2 hätte=have+SUBJUNCTIVE@unreal-condition-with(hätte) , | V würde=CONDITIONAL@unreal-result-with(würde) | S ich=i | O noch=still>other eine=INDEFINITE Sprache=language | Vb lernen=learn .
      also:
        - S V O Vb , L2 S2 O2 V2 / S V , L2 S2 O2 V2 , O Vb
        - hätte ich mehr Zeit, würde ich noch eine Sprache lernen.
        - ich würde noch eine Sprache lernen, hätte ich mehr Zeit.
        - O V S Vb , L2 S2 O2 V2
      not: hätte , würde ich > hatte , würde ich @subjunctive-for-unreal / hätte , wurde ich @unreal-result-with(würde) / hätten , würde ich @verb-agrees
    unreal-condition.2:
      say: O was=what | V würdest=CONDITIONAL@unreal-result-with(würdest) | S du=you | Vb machen=do , | L2 wenn=if | S2 du=you | C2 Millionär=millionaire | V2 wärst=be+SUBJUNCTIVE@unreal-condition-with(wärst) ?
      also:
        - L2 S2 C2 V2 , O V S Vb
        - was würdest du machen, wärst du Millionär?
        - wärst du Millionär, was würdest du machen?
      not: Millionär wärst > Millionär warst @subjunctive-for-unreal / wärst Millionär @verb-last-after(wenn) / Millionär wäre @verb-agrees
    unreal-condition.3:
      say: L2 wenn=if | S2 unsere=our Gehälter=salary+PLURAL | C2 höher=high+COMPARATIVE | V2 wären=be+SUBJUNCTIVE@unreal-condition-with(wären) , | V würden=CONDITIONAL | S wir=we | O eine=INDEFINITE größere=big+COMPARATIVE Wohnung=apartment | Vb kaufen=buy .
      also:
        - (S V O / O V S) Vb , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , O Vb
        - wären unsere Gehälter höher, würden wir eine größere Wohnung kaufen.
        - wir würden eine größere Wohnung kaufen, wären unsere Gehälter höher.
      not: würden wir > wurden wir / werden wir @unreal-result-with(würden) / würde wir @verb-agrees
    unreal-condition.4:
      say: S Radfahrer=cyclist+PLURAL | V würden=CONDITIONAL@unreal-result-with(würden) | O sich=REFLEXIVE+feel | C sicherer=safe+COMPARATIVE | Vb fühlen=feel , | L2 wenn=if | S2 dieser=this Tunnel=tunnel | O2 [ eine=INDEFINITE ] bessere=good+COMPARATIVE Beleuchtung=lighting | V2 hätte=have+SUBJUNCTIVE .
      also:
        - L2 S2 O2 V2 , V (S O) C Vb
        - hätte dieser Tunnel eine bessere Beleuchtung, würden sich Radfahrer sicherer fühlen.
        - hätte dieser Tunnel eine bessere Beleuchtung, würden Radfahrer sich sicherer fühlen.
        - Radfahrer würden sich sicherer fühlen, hätte dieser Tunnel eine bessere Beleuchtung.
        - S V O , L2 S2 O2 V2 , C Vb
    unreal-condition.5:
      say: L2 wenn=if | S2 [ die=DEFINITE ] Bienen=bee+PLURAL | V2 verschwänden=disappear+SUBJUNCTIVE@subjunctive-for-unreal , | V würden=CONDITIONAL | S viele=many Pflanzenarten=plant+species+PLURAL | X nicht=not | Vb überleben=survive .
      also:
        - S V X Vb , L2 S2 V2 / S V , L2 S2 V2 , X Vb
        - verschwänden die Bienen, würden viele Pflanzenarten nicht überleben.
        - viele Pflanzenarten würden nicht überleben, verschwänden die Bienen.
    making-wishes.1:
      say: S ich=i | V wünschte=wish+SUBJUNCTIVE@wish-with(wünschte) , | S2 ich=i | V2 hätte=have+SUBJUNCTIVE@subjunctive-for-unreal | T2 morgens=in+morning | O2 mehr=more Energie=energy .
      clauses: 2=O
      also: S V , (S2 V2 O2 T2 / T2 V2 S2 O2)
      not: hätte > hatte / habe @subjunctive-for-unreal / hätten @verb-agrees
    making-wishes.2:
      say: S ich=i | V wünschte=wish+SUBJUNCTIVE@wish-with(wünschte) , | S2 meine=my Mitbewohnerin=roommate:die_Mitbewohnerin | V2 würde=CONDITIONAL | X2 nicht=not | M2 so=so-degree laut=loudly | V2b schnarchen=snore .
      clauses: 2=O
      not: würde > wurde / wird @subjunctive-for-unreal / würden @verb-agrees
    making-wishes.3:
      say: S Sara=sara | V wünschte=wish+SUBJUNCTIVE@wish-with(wünschte) , | S2 ihr=her Dienstplan=schedule:der_Dienstplan im=in+DEFINITE Krankenhaus=hospital | V2 wäre=be+SUBJUNCTIVE@subjunctive-for-unreal | C2 flexibler=flexible+COMPARATIVE .
      clauses: 2=O
    making-wishes.4:
      say: S wir=we | V wünschten=wish+SUBJUNCTIVE@wish-with(wünschten) , | S2 du=you | V2 könntest=can+SUBJUNCTIVE | O2 diesen=this Regenbogen=rainbow | M2 mit=with uns=we+DATIVE | V2b sehen=see .
      clauses: 2=O
      also: S V , S2 V2 M2 O2 V2b
      not: könntest > konntest / kannst @subjunctive-for-unreal / könnte @verb-agrees
    making-wishes.5:
      say: V wünschen=wish@wish-with(sich_wünschen) | S Sie=you:Sie+POLITE | R [ sich=REFLEXIVE+wish ] | T manchmal=sometimes>ever , | S2 Sie=you:Sie+POLITE | V2 würden=CONDITIONAL | P2 in=in einem=INDEFINITE+DATIVE ruhigen=quiet Vorort=suburb | V2b leben=live ?
      clauses: 2=O
    story.1:
      say: M müde=tired und=and bedrückt=gloomy | V schält=peel | S Tom=tom | P in=in seiner=his heißen=hot Küche=kitchen | O Kartoffeln=potato+PLURAL .
    story.2:
      say: S ich=i | V wünschte=wish+SUBJUNCTIVE , | S2 ich=i | V2 hätte=have+SUBJUNCTIVE | O2 eine=INDEFINITE Jacht=yacht | M2 statt=instead-of eines=INDEFINITE+GENITIVE Restaurants=restaurant .
      clauses: 2=O
    story.3:
      say: O was=what | V würdest=CONDITIONAL | S du=you | T den=DEFINITE ganzen=whole>all Tag=day | Vb machen=do , | L2 wenn=if | S2 du=you | O2 eine=INDEFINITE Jacht=yacht | V2 hättest=have+SUBJUNCTIVE ?
    story.4:
      say: S ich=i | V würde=CONDITIONAL | P zu=to einer=INDEFINITE Insel=island | Vb segeln=sail | L2 und=and | R2 für=for die=DEFINITE Dorfbewohner=villager+PLURAL | O2 Fischeintopf=fish+stew | V2@verb-after-object kochen=cook .
      clauses: 2=main
    story.5:
      say: X herzlichen_Glückwunsch=congratulations , | S du=you | V hast=have>PERFECT | T gerade=just | O noch=still>other ein=INDEFINITE Restaurant=restaurant | Vb eröffnet=open:eröffnen+PARTICIPLE !
  questions:
    - Was macht Tom, während er träumt? | Er schält Kartoffeln. | Er spült Geschirr. | Er backt Brot.
    - Was würde Tom auf der Insel machen? | Für die Leute kochen. | Am Strand schlafen. | Ein Haus bauen.

regrets:
  title: Bedauern
  patterns:
    unreal-past:
      name: Sich eine andere Vergangenheit vorstellen
      shape: wenn S … V hätte , hätte S … Vb
      notes: unreal-past-with(hätte) auxiliary-choice(kommen,sein) verb-first-after-clause
      forms:
        - hat gewählt → hätte gewählt
        - ist gekommen → wäre gekommen
    past-mistakes:
      name: Was man hätte tun sollen
      shape: S hätte … Vb sollen
      notes: should-have-with(hätte_…_sollen) second-verb-last
      forms:
        - ich sollte lesen → ich hätte lesen sollen
        - er muss warnen → er hätte warnen müssen
  sentences:
    unreal-past.1:
      say: L2 wenn=if | S2 ich=i | T2 früher=early+COMPARATIVE | V2 losgegangen=leave:losgehen+PARTICIPLE wäre=be+SUBJUNCTIVE>PERFECT@unreal-past-with(wäre) , | V hätte=have+SUBJUNCTIVE>CONDITIONAL | S ich=i | O den=DEFINITE+ACCUSATIVE Zug=train | Vb erwischt=catch-transport+PARTICIPLE .
      also:
        - (S V O / O V S) Vb , L2 S2 T2 V2 / S V , L2 S2 T2 V2 , O Vb
        - wäre ich früher losgegangen, hätte ich den Zug erwischt.
        - ich hätte den Zug erwischt, wäre ich früher losgegangen.
      not: wäre > war / bin @unreal-past-with(wäre) / hätte @auxiliary-choice(losgehen,sein)
    unreal-past.2:
      say: L2 wenn=if | S2 du=you | O2 das=DEFINITE Rezept=recipe | V2 befolgt=follow:befolgen+PARTICIPLE hättest=have+SUBJUNCTIVE>PERFECT@unreal-past-with(hättest) , | V wären=be+SUBJUNCTIVE>CONDITIONAL | S die=DEFINITE Pfannkuchen=pancake+PLURAL | X nicht=not | Vb angebrannt=burn-intransitive+PARTICIPLE .
      also:
        - S V X Vb , L2 S2 O2 V2 / S V , L2 S2 O2 V2 , X Vb
        - hättest du das Rezept befolgt, wären die Pfannkuchen nicht angebrannt.
        - die Pfannkuchen wären nicht angebrannt, hättest du das Rezept befolgt.
      not: wären > waren / würden / sind @unreal-past-with(wären)
    unreal-past.3:
      say: S wir=we | V wären=be+SUBJUNCTIVE>CONDITIONAL | T früher=earlier>soon | Vb angekommen=arrive+PARTICIPLE , | L2 wenn=if | S2 wir=we | O2 eine=INDEFINITE andere=other Strecke=route | V2 gewählt=choose+PARTICIPLE hätten=have+SUBJUNCTIVE>PERFECT@unreal-past-with(hätten) .
      also:
        - L2 S2 O2 V2 , V S T Vb / S V , L2 S2 O2 V2 , T Vb
        - hätten wir eine andere Strecke gewählt, wären wir früher angekommen.
        - wir wären früher angekommen, hätten wir eine andere Strecke gewählt.
      not: gewählt hätten > gewählt hatten @subjunctive-for-unreal / hätten gewählt @main-verb-before-helper / gewählt wären @auxiliary-choice(wählen,haben)
    unreal-past.4:
      say: L2 wenn=if | S2 der=DEFINITE Hubschrauber=helicopter | X2 nicht=not | V2 gekommen=come+PARTICIPLE wäre=be+SUBJUNCTIVE>PERFECT@unreal-past-with(wäre) , | V wären=be+SUBJUNCTIVE>CONDITIONAL | S die=DEFINITE Seeleute=sailor+PLURAL | Vb ertrunken=drown+PARTICIPLE .
      also:
        - S V Vb , L2 S2 X2 V2 / S V , L2 S2 X2 V2 , Vb
        - wäre der Hubschrauber nicht gekommen, wären die Seeleute ertrunken.
        - die Seeleute wären ertrunken, wäre der Hubschrauber nicht gekommen.
    unreal-past.5:
      say: V hätte=have+SUBJUNCTIVE>CONDITIONAL@unreal-past-with(hätte) | S sie=she | Vb gekündigt=resign+PARTICIPLE , | L2 wenn=if | S2 ihr=her Arbeitgeber=employer | R2 [ ihr=she+DATIVE ] | O2 mehr=more | V2 bezahlt=pay+PARTICIPLE hätte=have+SUBJUNCTIVE>PERFECT ?
      also:
        - L2 S2 R2 O2 V2 , V S Vb
        - hätte sie gekündigt, hätte ihr Arbeitgeber ihr mehr bezahlt?
        - V S Vb , L2 R2 S2 O2 V2
        - L2 R2 S2 O2 V2 , V S Vb
    past-mistakes.1:
      say: S ich=i | V hätte=have+SUBJUNCTIVE>PERFECT | O den=DEFINITE+ACCUSATIVE Vertrag=contract | M sorgfältiger=carefully:sorgfältig+COMPARATIVE | Vb lesen=read sollen=should@should-have-with(hätte_…_sollen) .
      also: (O V S M / S V M O) Vb
      not: lesen sollen > lesen gesollt / gelesen sollen @should-have-with(hätte_…_sollen) / sollen lesen @word-before-word(lesen,sollen)
    past-mistakes.2:
      say: S Sie=you:Sie+POLITE | V hätten=have+SUBJUNCTIVE>PERFECT | O einen=INDEFINITE+ACCUSATIVE Arzt=doctor | Vb fragen=ask>consult sollen=should@should-have-with(hätten_…_sollen) , | L2 bevor=before:bevor | S2 Sie=you:Sie+POLITE | O2 dieses=this Medikament=medication | V2 eingenommen=take-medicine+PARTICIPLE haben=have>PERFECT .
      also:
        - L2 S2 O2 V2 , V S O Vb / S V , L2 S2 O2 V2 , O Vb
        - O V S Vb , L2 S2 O2 V2
    past-mistakes.3:
      say: S wir=we | V hätten=have+SUBJUNCTIVE>PERFECT | X nicht=not | O alle=all unsere=our Ersparnisse=savings | M für=for Möbel=furniture | Vb ausgeben=spend sollen=should@should-have-with(hätten_…_sollen) .
      also:
        - (M V S X O / S V M X O / S V O X M / O V S X M) Vb
        - wir hätten unsere Ersparnisse nicht alle für Möbel ausgeben sollen.
      not: hätten > wären @auxiliary-choice(sollen,haben) / würden @should-have-with(hätten_…_sollen) / hätte @verb-agrees
    past-mistakes.4:
      say: S der=DEFINITE Hersteller=manufacturer | V hätte=have+SUBJUNCTIVE>PERFECT | O [ die=DEFINITE ] Kunden=customer+PLURAL | Ob vor=before>about den=DEFINITE+DATIVE defekten=faulty Kabeln=cable+PLURAL | Vb warnen=warn müssen=must>should@should-have-with(hätte_…_müssen) .
      also: (Ob V S O / O V S Ob) Vb / S V O Vb Ob
    past-mistakes.5:
      say: V hätte=have+SUBJUNCTIVE>PERFECT | S ich=i | M gelassener=calmly+COMPARATIVE | O auf=on>to ihre=her Kritik=criticism | Vb reagieren=respond sollen=should@should-have-with(hätte_…_sollen) ?
      also: V S O M Vb
      not: reagieren sollen > reagiert sollen / reagieren gesollt @should-have-with(hätte_…_sollen) / zu reagieren sollen @plain-verb-with(sollen)
    story.1:
      say: S Herr_Silva=mr-silva | V kommt=return | P von=from einer=INDEFINITE langen=long Reise=trip | Vb zurück=return+PART | L2 und=and | V2 findet=find:vorfinden | O2 seinen=his Garten=garden | C2 voller=full Unkraut=weed | V2b vor=find:vorfinden+PART .
      clauses: 2=main
    story.2:
      say: X es_tut_mir_leid=sorry:tut_mir_leid , | S ich=i | V hätte=have+SUBJUNCTIVE>PERFECT | O Ihren=your:Ihr+POLITE Garten=garden | Xb nicht=not | Vb vernachlässigen=neglect sollen=should .
    story.3:
      say: T dann=then | V entdecken=discover | S sie=they | P hinter=behind der=DEFINITE Hecke=hedge | O einen=INDEFINITE riesigen=enormous Kürbis=pumpkin .
    story.4:
      say: L2 wenn=if | S2 ich=i | P2 hier=here | V2 gewesen=be+PARTICIPLE wäre=be+SUBJUNCTIVE>PERFECT , | V hätte=have+SUBJUNCTIVE>CONDITIONAL | S ich=i | O diese=this Pflanze=plant | M zusammen=together mit=with dem=DEFINITE Unkraut=weed | Vb entfernt=remove+PARTICIPLE .
    story.5:
      say: S der=DEFINITE Kürbis=pumpkin | V gewinnt=win | O einen=INDEFINITE Preis=prize , | L2 und=and | S2 Omar=omar | V2 nennt=call-name | O2 sich=REFLEXIVE>self | T2 jetzt=now | M2 stolz=proudly | C2 Gärtner=gardener .
      clauses: 2=main
  questions:
    - Wo wächst der Kürbis? | Hinter der Hecke. | Neben dem Tor. | Unter einer Bank.
    - Warum hat die Kürbispflanze überlebt? | Omar hat den Garten vernachlässigt. | Omar hat sie täglich gegossen. | Herr Silva hat sie abgedeckt.

getting-things-done:
  title: Dinge erledigen
  patterns:
    having-things-done:
      name: Etwas machen lassen
      shape:
        - S lässt O Vb
        - S hat O Vb lassen
      notes: have-done-with(lassen) plain-verb-with(lassen)
      forms:
        - ich lasse es reparieren
        - ich ließ es reparieren
        - ich habe es reparieren lassen
    making-and-letting:
      name: Etwas veranlassen oder zulassen
      shape: S lässt O … Vb
      notes: causative-with(lassen) permission-with(lassen) verb-takes-case(lassen,ACCUSATIVE)
      forms:
        - ich lasse, du lässt, er lässt
        - er ließ, sie ließen
  sentences:
    having-things-done.1:
      say: S ich=i | V habe=have>PERFECT | O meinen=my+ACCUSATIVE Laptop=laptop | P in=in einem=INDEFINITE+DATIVE Geschäft=store beim=near+DEFINITE Markt=market | Vb reparieren=repair lassen=let>CAUSATIVE@have-done-with(lassen) .
      also: (O V S P / P V S O / S V P O) Vb
      not: reparieren lassen > zu reparieren lassen @plain-verb-with(lassen) / lassen reparieren @word-before-word(reparieren,lassen) / reparieren lasse @one-verb-changes
    having-things-done.2:
      say: S wir=we | V lassen=let>CAUSATIVE@have-done-with(lassen) | T nächste=next Woche=week | O die=DEFINITE Küchendecke=kitchen+ceiling | Vb streichen=paint .
      also: (T V S O / O V S T / S V O T) Vb
      not: streichen > gestrichen / zu streichen / streicht @plain-verb-with(lassen)
    having-things-done.3:
      say: P wo=where | V kann=can | S ich=i | O mein=my Diplom=diploma | M ins=into+DEFINITE Englische=english | Vb übersetzen=translate lassen=let>CAUSATIVE@have-done-with(lassen) ?
      not: übersetzen lassen > übersetzt lassen @plain-verb-with(lassen) / übersetzen haben / übersetzen machen @have-done-with(lassen)
    having-things-done.4:
      say: S Sie=you:Sie+POLITE | V sollten=should | O Ihren=your:Ihr+POLITE Schornstein=chimney | T vor=before dem=DEFINITE+DATIVE Winter=winter | Vb reinigen=clean-verb lassen=let>CAUSATIVE@have-done-with(lassen) .
      also: (T V S O / O V S T / S V T O) Vb
    having-things-done.5:
      say: S Frau_Novak=ms-novak | V ließ=let+PAST>CAUSATIVE@have-done-with(lassen) | M für=for die=DEFINITE Konferenz=conference | O neue=new Broschüren=brochure+PLURAL | Vb drucken=print .
      also: (M V S O / O V S M / S V O M / O M V S) Vb
    making-and-letting.1:
      say: S der=DEFINITE Kunde=client | V ließ=let+PAST>CAUSATIVE@causative-with(lassen) | O uns=we+ACCUSATIVE | Ob das=DEFINITE Design=design | T dreimal=three+time-occasion | Vb ändern=change .
      also: (S V O T Ob / T V (S O) Ob / Ob V (S O) T) Vb
      not: ändern > zu ändern / geändert / änderten @plain-verb-with(lassen)
    making-and-letting.2:
      say: S meine=my Vermieterin=landlady | V lässt=let@permission-with(lassen) | O mich=i+ACCUSATIVE | Ob mein=my Fahrrad=bicycle | P im=in+DEFINITE Keller=cellar | Vb abstellen=keep-store:abstellen .
      also: (S V O P Ob / P V (S O) Ob / Ob V (S O) P) Vb
      not: lässt mich > lässt mir / lässt ich @verb-takes-case(lassen,ACCUSATIVE) / lasst mich @stem-changes(lassen)
    making-and-letting.3:
      say: S diese=this Melodie=melody | V lässt=let>CAUSATIVE@causative-with(lassen) | O mich=i+ACCUSATIVE | T immer=always | Ob an=at>about@verb-takes-preposition(denken,an) meine=my Frau=wife:die_Frau | Vb denken=think .
      also: (T V (S O) Ob / Ob V (S O) T) Vb
    making-and-letting.4:
      say: X bitte=please | V lass=let+IMPERATIVE@permission-with(lassen) | O deinen=your+ACCUSATIVE Hund=dog | Xb nicht=not | Ob am=at+DEFINITE Teppich=rug | Vb kauen=chew .
      also: V (X O) Xb Ob Vb / V O Xb Ob Vb , X / (X V) Xb O Ob Vb
      not: deinen > dein / deinem / deiner @verb-takes-case(lassen,ACCUSATIVE)
    making-and-letting.5:
      say: S Sara=sara und=and Omar=omar | V ließen=let+PAST@permission-with(lassen) | O ihre=their Tochter=daughter | T gestern=yesterday | Ob den=DEFINITE+ACCUSATIVE Kuchen=cake | Vb verzieren=decorate .
      also:
        - (T V S O Ob / S V T O Ob / S V O Ob T / Ob V S (T O)) Vb
        - Omar und Sara ließen ihre Tochter gestern den Kuchen verzieren.
        - gestern ließen Omar und Sara ihre Tochter den Kuchen verzieren.
    story.1:
      say: S Omar=omar | V lässt=let>CAUSATIVE | M für=for das=DEFINITE Schulkonzert=school+concert | O seinen=his einzigen=only-adj Anzug=suit | Vb reinigen=clean-verb .
    story.2:
      say: L2 bevor=before:bevor | S2 er=he | V2 losgeht=leave:losgehen , | V lässt=let | S er=he | O seine=his Tochter=daughter | P auf=on seinem=his Schoß=lap | Ob Kirschen=cherry+PLURAL | Vb essen=eat .
    story.3:
      say: P auf=on seinem=his Jackett=jacket:das_Jackett | V erscheint=appear | S ein=INDEFINITE roter=red Fleck=stain , | L2 und=and | S2 Sara=sara | V2 lässt=let>CAUSATIVE | O2 ihn=he | V2b stillstehen=still-motionless+stand .
      clauses: 2=main
    story.4:
      say: M gelassen=calmly | V heftet=pin-verb | S sie=she | O eine=INDEFINITE Tulpe=tulip | P über=over den=DEFINITE Fleck=stain .
    story.5:
      say: P beim=at+DEFINITE Konzert=concert | V sagen=say | S seine=his Kollegen=colleague+PLURAL , | L2 dass=that-clause | S2 er=he | T2 noch=yet nie=never | C2 so=so-degree elegant=elegant | V2 ausgesehen=look-seem+PARTICIPLE hat=have>PERFECT .
      clauses: 2=O
  questions:
    - Woher kommt der Fleck? | Von Kirschen. | Von Tomatensuppe. | Von roter Farbe.
    - Wie löst Sara das Problem? | Sie verdeckt den Fleck. | Sie wäscht das Jackett. | Sie leiht einen Anzug aus.

cause-and-effect:
  title: Ursache und Wirkung
  patterns:
    degree-and-result:
      name: Sagen, wie stark etwas wirkt
      shape: S V so C , dass S … V
      notes: degree-result-with(so_…_dass) verb-last-after(dass)
    growing-together:
      name: Zwei Dinge, die sich gemeinsam ändern
      shape: je M S V , desto M V S
      notes: the-more-with(je,desto) verb-last-in-subclause subject-after-verb-second
      forms:
        - viel → je mehr, desto mehr
        - hoch → je höher, desto höher
  sentences:
    degree-and-result.1:
      say: S die=DEFINITE Suppe=soup | V war=be+PAST | C so=so-degree@degree-result-with(so_…_dass) salzig=salty , | L2 dass=that-clause | S2 niemand=nobody | O2 sie=she>it | V2 essen=eat konnte=can+PAST .
      also: (S V C / C V S) , L2 (S2 O2) V2
      not: so > zu / sehr / solche @degree-result-with(so_…_dass)
    degree-and-result.2:
      say: S der=DEFINITE Nebel=fog | V war=be+PAST | C so=so-degree@degree-result-with(so_…_dass) dicht=dense , | L2 dass=that-clause | S2 wir=we | O2 die=DEFINITE Brücke=bridge | X2 nicht=not | V2 sehen=see konnten=can+PAST .
      also: C V S , L2 S2 O2 X2 V2
      not: nicht sehen konnten > konnten nicht sehen @verb-last-after(dass) / nicht sehen konnte @verb-agrees / nicht gesehen konnten @plain-verb-with(können)
    degree-and-result.3:
      say: S sie=she | V sprach=speak+PAST | M so=so-degree@degree-result-with(so_…_dass) selbstbewusst=confidently , | L2 dass=that-clause | S2 die=DEFINITE Investoren=investor+PLURAL | O2 jedes=every Wort=word | V2 glaubten=believe+PAST .
      also: M V S , L2 S2 O2 V2
      not: dass > damit / als @fixed-pair(so,dass) / das @word-for-this-sense(dass,das)
    degree-and-result.4:
      say: S es=it+PLACEHOLDER | V war=be+PAST | C ein=INDEFINITE so=so-degree>such@degree-result-with(so_…_dass) anstrengender=exhausting Tag=day , | L2 dass=that-clause | S2 ich=i | T2 beim=at+DEFINITE Abendessen=dinner | V2 eingeschlafen=fall-asleep+PARTICIPLE bin=be>PERFECT .
      also: es war so ein anstrengender Tag, dass ich beim Abendessen eingeschlafen bin.
    degree-and-result.5:
      say: S es=it>exist+PLACEHOLDER | V gab=exist+PAST | O so=so-degree@degree-result-with(so_…_dass) viele=many Bewerber=candidate+PLURAL , | L2 dass=that-clause | S2 die=DEFINITE Vorstellungsgespräche=job-interview+PLURAL | T2 die=DEFINITE ganze=whole>all Woche=week | V2 dauerten=last-verb+PAST .
      also: O V S , L2 S2 T2 V2
    growing-together.1:
      say: L2 je=LINKER@the-more-with(je,desto) | M2@comparison-first mehr=more | S2 ich=i | V2 übe=practice-verb , | M@comparison-first desto=all-the-more:desto selbstbewusster=confidently+COMPARATIVE | V@verb-before-subject-after(desto) spreche=speak | S ich=i .
      also: ich spreche desto selbstbewusster, je mehr ich übe.
      not: selbstbewusster spreche ich > selbstbewusster ich spreche @subject-after-verb-second / selbstbewusst spreche ich / mehr selbstbewusst spreche ich @comparative-with(-er)
    growing-together.2:
      say: L2 je=LINKER@the-more-with(je,desto) | C2@comparison-first größer=big+COMPARATIVE | S2 der=DEFINITE Kredit=loan | V2 ist=be , | C@comparison-first desto=all-the-more:desto höher=high+COMPARATIVE | V@verb-before-subject-after(desto) sind=be | S die=DEFINITE monatlichen=monthly Raten=payment:die_Rate+PLURAL .
      also:
        - S V C , L2 C2 S2 V2
        - je größer der Kredit, desto höher die monatlichen Raten.
        - je größer der Kredit, desto höher sind die monatlichen Raten.
        - je größer der Kredit ist, desto höher die monatlichen Raten.
    growing-together.3:
      say: L2 je=LINKER@the-more-with(je,desto) | M2@comparison-first mehr=more | S2 Sie=you:Sie+POLITE | R2 [ sich=REFLEXIVE>your ] | O2 die=DEFINITE Augen=eye+PLURAL | V2 reiben=rub , | M@comparison-first desto=all-the-more:desto mehr=more | V@verb-before-subject-after(desto) jucken=itch | S sie=they .
      not: desto mehr jucken sie > desto mehr sie jucken @subject-after-verb-second / das mehr jucken sie @fixed-pair(je,desto) / desto jucken sie mehr @the-more-with(je_mehr,desto_mehr)
    growing-together.4:
      say: L2 je=LINKER@the-more-with(je,desto) | O2@comparison-first weniger=less Plastik=plastic | S2 wir=we | V2 benutzen=use , | M@comparison-first desto=all-the-more:desto weniger=less | V@verb-before-subject-after(desto) schaden=harm-verb | S wir=we | O der=DEFINITE+DATIVE@verb-takes-case(schaden,DATIVE) Umwelt=environment .
      also:
        - S V O M , L2 O2 S2 V2
        - je weniger wir Plastik benutzen, desto weniger schaden wir der Umwelt.
    growing-together.5:
      say: L2 je=LINKER@the-more-with(je,desto) | T2@comparison-first länger=long-time+COMPARATIVE | S2 die=DEFINITE Dürre=drought | V2 dauerte=last-verb+PAST , | C@comparison-first desto=all-the-more:desto teurer=expensive+COMPARATIVE | V@verb-before-subject-after(desto) wurde=become+PAST | S [ der=DEFINITE ] Weizen=wheat .
      also: S V C , L2 T2 S2 V2
      not: je länger die Dürre dauerte > je länger dauerte die Dürre @verb-last-after(je) / je lange die Dürre dauerte @form-needed(COMPARATIVE) / das länger die Dürre dauerte @fixed-pair(je,desto)
    story.1:
      say: S Herrn_Silvas=mr-silva+GENITIVE Katze=cat | V klettert=climb | M so=so-degree hoch=high-adv | P auf=on eine=INDEFINITE Kiefer=pine-tree , | L2 dass=that-clause | S2 niemand=nobody | O2 sie=she>it | V2 erreichen=reach kann=can .
    story.2:
      say: L2 je=LINKER | M2@comparison-first lauter=loudly+COMPARATIVE | S2 die=DEFINITE Nachbarn=neighbor+PLURAL | V2 rufen=shout , | M@comparison-first desto=all-the-more:desto weiter=far+COMPARATIVE | V@verb-before-subject-after(desto) kriecht=crawl | S sie=she>it | P den=DEFINITE Ast=branch entlang=along .
    story.3:
      say: S Leo=leo | V klettert=climb | P auf=on den=DEFINITE Baum=tree , | V2 bekommt=get>become | L2 aber=but | O2 solche=such Angst=fear>scared , | L3 dass=that-clause | S3 er=he | O3 sich=REFLEXIVE+move | X3 nicht=not mehr=more | V3 bewegen=move kann=can .
      clauses: 2=main 3=under-2
    story.4:
      say: S die=DEFINITE Katze=cat | V gähnt=yawn , | V2 steigt=step-verb:steigen | P2 über=over ihn=he hinweg=away:hinweg | L3 und=and | V3 klettert=climb>descend | M3 zum=to+DEFINITE Abendessen=dinner | V3b hinunter=down>descend .
      clauses: 2=main 3=main
    story.5:
      say: S Herr_Silva=mr-silva | V bringt=bring | O eine=INDEFINITE Leiter=ladder | L2 und=and | V2 verspricht=promise , | R3 keinem=none+DATIVE Journalisten=journalist | O3 davon=about+it | V3 zu=INFINITIVE erzählen=tell:erzählen .
      clauses: 2=main 3=O2
  questions:
    - Warum bewegt sich Leo nicht mehr? | Er hat Angst. | Er ist verletzt. | Sein Mantel hängt fest.
    - Wer braucht am Ende die Leiter? | Leo. | Die Katze. | Ein Nachbarskind.

in-what-order:
  title: Der Reihe nach
  patterns:
    earlier-past:
      name: Was vorher geschehen war
      shape: als S … V , hatte S … Vb
      notes: earlier-past-with(hatte) second-verb-last
      forms:
        - hat geschlossen → hatte geschlossen
        - ist verschwunden → war verschwunden
    time-limits:
      name: Sagen, wann etwas beginnt oder endet
      shape:
        - S V … , sobald S … V
        - S V … , bis S … V
      notes: as-soon-as-with(sobald) until-with(bis) verb-last-in-subclause
  sentences:
    earlier-past.1:
      say: L2 als=when-link:als | S2 ich=i | O2 die=DEFINITE Botschaft=embassy | V2 erreichte=reach+PAST , | V hatte=have>PAST_PERFECT@earlier-past-with(hatte) | S sie=she>it | T schon=already | Vb geschlossen=close+PARTICIPLE .
      also:
        - die Botschaft hatte, als ich sie erreichte, schon geschlossen.
        - die Botschaft hatte schon geschlossen, als ich sie erreichte.
        - als ich sie erreichte, hatte die Botschaft schon geschlossen.
      not: hatte sie > sie hatte @verb-first-after-clause / hätte sie @earlier-past-with(hatte) / hattest sie @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V merkte=realize+PAST , | L2 dass=that-clause | S2 sie=she | O2 die=DEFINITE Frage=question des=DEFINITE+GENITIVE Kunden=client | V2 missverstanden=misunderstand+PARTICIPLE hatte=have>PAST_PERFECT@earlier-past-with(hatte) .
      clauses: 2=O
      also:
        - L2 S2 O2 V2 , V S
        - Mia merkte, sie hatte die Frage des Kunden missverstanden.
      not: missverstanden hatte > missverstanden war @auxiliary-choice(missverstehen,haben) / hatte missverstanden @verb-last-after(dass) / missverstehen hatte @form-needed(PARTICIPLE)
    earlier-past.3:
      say: L2 als=when-link:als | S2 der=DEFINITE Klempner=plumber | V2 kam=come+PAST>arrive , | V hatten=have>PAST_PERFECT@earlier-past-with(hatten) | S wir=we | O das=DEFINITE Leck=leak-noun | T schon=already | Vb repariert=fix+PARTICIPLE .
      also: L2 S2 V2 , V S T O Vb / (S V (O T) / O V S T) Vb , L2 S2 V2 / S V , L2 S2 V2 , O T Vb
    earlier-past.4:
      say: V hattest=have>PAST_PERFECT@earlier-past-with(hattest) | S du=you | T schon_einmal=ever:schon_einmal | O ein=INDEFINITE Mikroskop=microscope | Vb benutzt=use+PARTICIPLE , | L2 bevor=before:bevor | S2 du=you | O2 dein=your Biologiestudium=biology+study | V2 angefangen=start+PARTICIPLE hast=have>PERFECT ?
      also: V S , L2 S2 O2 V2 , T O Vb / L2 S2 O2 V2 , V S T O Vb / V S T , L2 S2 O2 V2 , O Vb
    earlier-past.5:
      say: S die=DEFINITE Passagiere=passenger+PLURAL | V waren=be+PAST | C wütend=furious , | L2 weil=because | S2 ihre=their Sachen=belongings | V2 verschwunden=vanish+PARTICIPLE waren=be>PAST_PERFECT@earlier-past-with(waren) .
      also:
        - L2 S2 V2 , V S C / C V S , L2 S2 V2
        - S V , L2 S2 V2 , C
      not: verschwunden waren > verschwunden hatten @auxiliary-choice(verschwinden,sein) / waren verschwunden @verb-last-after(weil) / verschwinden waren @form-needed(PARTICIPLE)
    time-limits.1:
      say: S ich=i | V rufe=call | O dich=you+ACCUSATIVE | Vb an=call+PART , | L2 sobald=as-soon-as@as-soon-as-with(sobald) | S2 das=DEFINITE Seminar=seminar | V2 zu_Ende=end>end-verb ist=be .
      also: L2 S2 V2 , V S O Vb / S V O , L2 S2 V2 , Vb
      not: sobald das Seminar zu_Ende ist > sobald das Seminar ist zu_Ende @verb-last-after(sobald) / bald das Seminar zu_Ende ist @word-for-this-sense(sobald,bald) / sobald dass das Seminar zu_Ende ist @word-not-needed(dass)
    time-limits.2:
      say: V rühre=stir+IMPERATIVE | O die=DEFINITE Mischung=mixture | M behutsam=gently , | L2 bis=until@until-with(bis) | S2 sie=she>it | C2 glatt=smooth | V2 wird=become .
      also:
        - (V M O / M V O) , L2 S2 C2 V2
        - rühre behutsam, bis die Mischung glatt wird.
      not: sie glatt wird > sie wird glatt / wird sie glatt @verb-last-after(bis) / er glatt wird @noun-gender(Mischung,FEMININE)
    time-limits.3:
      say: L2 sobald=as-soon-as@as-soon-as-with(sobald) | S2 die=DEFINITE Dirigentin=conductor:die_Dirigentin | V2 erschien=appear+PAST , | V begann=begin+PAST | S das=DEFINITE Publikum=audience | Vb zu=INFINITIVE klatschen=clap .
      also: S V Vb , L2 S2 V2 / S V , L2 S2 V2 , Vb
      not: begann das Publikum > das Publikum begann @verb-first-after-clause / begannen das Publikum @verb-agrees / beginnte das Publikum @stem-changes(beginnen)
    time-limits.4:
      say: S wir=we | V können=can | O das=DEFINITE Projekt=project | X nicht=not | Vb beginnen=start:beginnen , | L2 bis=until@until-with(bis) | S2 wir=we | O2 die=DEFINITE Zahlung=payment | V2 erhalten=receive [ haben=have>PERFECT ] .
      also: L2 S2 O2 V2 , V S O X Vb / (O V S X / S V X O) Vb , L2 S2 O2 V2
    time-limits.5:
      say: S die=DEFINITE Fußgänger=pedestrian+PLURAL | V warteten=wait+PAST | M geduldig=patiently , | L2 bis=until@until-with(bis) | S2 die=DEFINITE Ampel=traffic-light | C2 grün=green | V2 wurde=become+PAST .
      also: M V S , L2 S2 C2 V2 / L2 S2 C2 V2 , V S M
    story.1:
      say: S Nina=nina | V arbeitete=work+PAST | O an=at>on ihrer=her Abschlussarbeit=thesis , | L2 bis=until | S2 ihr=her Laptop=laptop | T2 im=in+DEFINITE Morgengrauen=dawn | M2 plötzlich=suddenly | V2 kaputtging=break-down+PAST .
    story.2:
      say: S sie=she | V hatte=have>PAST_PERFECT | T nie=never | O eine=INDEFINITE Sicherungskopie=backup | Vb gemacht=make+PARTICIPLE , | L2 deshalb=so | V2 rief=call+PAST | S2 sie=she | O2 Tom=tom | M2 unter=under>in Tränen=tear+PLURAL | V2b an=call+PART .
      clauses: 2=main
    story.3:
      say: L2 sobald=as-soon-as | S2 er=he | O2 die=DEFINITE Nachricht=news | V2 gehört=hear+PARTICIPLE hatte=have>PAST_PERFECT , | V brachte=bring+PAST | S er=he | R ihr=she+DATIVE | O ein=INDEFINITE gedrucktes=print+PARTICIPLE Exemplar=copy .
    story.4:
      say: S sie=she | V hatte=have>PAST_PERFECT | Vb vergessen=forget+PARTICIPLE , | L2 dass=that-clause | S2 sie=she | R2 ihm=he+DATIVE | T2 am=at+DEFINITE Sonntag=sunday | O2 einen=INDEFINITE Entwurf=draft | V2 geschickt=send+PARTICIPLE hatte=have>PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: S ich=i | V habe=have>PERFECT | O nichts=nothing | Vb verstanden=understand+PARTICIPLE , | L2 aber=but | S2 ich=i | V2 zeige=show | O2 ihn=he>it | M2 stolz=proudly | R2 jedem=every+DATIVE Gast=guest>customer !
      clauses: 2=main
  questions:
    - Was hatte Nina vergessen? | Dass Tom einen Entwurf hatte. | Ihr Passwort. | Das Datum ihrer Prüfung.
    - Was macht Tom mit der Abschlussarbeit? | Er zeigt sie seinen Gästen. | Er korrigiert die Fehler. | Er schreibt Rezepte darauf.

making-a-case:
  title: Argumentieren
  patterns:
    adding-a-point:
      name: Ein stärkeres Argument hinzufügen
      shape: S V nicht nur … , sondern auch …
      notes: not-only-with(nicht_nur,sondern_auch) word-for-this-sense(sondern,aber)
    one-or-none:
      name: Eins von beiden oder keins
      shape:
        - entweder … oder …
        - weder … noch …
      notes: either-or-with(entweder_…_oder) neither-nor-with(weder_…_noch) single-negative(weder)
  sentences:
    adding-a-point.1:
      say: S diese=this Wohnung=apartment | V ist=be | C nicht=not nur=only gemütlich=cozy , | Cb sondern=but-rather>but@not-only-with(nicht_nur,sondern_auch) auch=also bezahlbar=affordable .
      also:
        - diese Wohnung ist nicht nur bezahlbar, sondern auch gemütlich.
        - C V S , Cb / C , Cb V S
        - diese Wohnung ist nicht nur gemütlich, sondern bezahlbar.
      not: sondern auch > aber auch @word-for-this-sense(sondern,aber) / sondern also @word-for-this-sense(auch,also) / und auch @fixed-pair(nicht_nur,sondern_auch)
    adding-a-point.2:
      say: S Solarenergie=solar+energy | V ist=be | C nicht=not nur=only sauberer=clean+COMPARATIVE , | Cb sondern=but-rather>but@not-only-with(nicht_nur,sondern_auch) auch=also billiger=cheap+COMPARATIVE | M als=than Kohle=coal .
      also:
        - S V C M , Cb
        - Solarenergie ist nicht nur billiger, sondern auch sauberer als Kohle.
    adding-a-point.3:
      say: S Sie=you:Sie+POLITE | V haben=have>PERFECT | X nicht=not nur=only | O das=DEFINITE Problem=problem | Vb erkannt=identify+PARTICIPLE , | L2 sondern=but-rather>but@not-only-with(nicht_nur,sondern_auch) auch=also | O2 eine=INDEFINITE Lösung=solution | V2@verb-after-object gefunden=find+PARTICIPLE .
      clauses: 2=main
      also: (S V O X / X V S O) Vb , L2 O2 V2
      not: sondern auch > aber auch @word-for-this-sense(sondern,aber) / auch sondern @word-before-word(sondern,auch) / als auch @fixed-pair(nicht_nur,sondern_auch)
    adding-a-point.4:
      say: S Impfstoffe=vaccine+PLURAL | V schützen=protect | O nicht=not nur=only unsere=our Kinder=child+PLURAL , | Ob sondern=but-rather>but@not-only-with(nicht_nur,sondern_auch) auch=also die=DEFINITE ganze=whole Gemeinschaft=community .
      also:
        - O V S , Ob
        - Impfstoffe schützen nicht nur unsere Kinder, sondern die ganze Gemeinschaft.
      not: nicht nur > nur nicht @word-before-word(nicht,nur) / kein nur / nicht erst @fixed-pair(nicht_nur,sondern_auch)
    adding-a-point.5:
      say: S sie=she | V ist=be | C nicht=not nur=only meine=my Kollegin=colleague:die_Kollegin , | Cb sondern=but-rather>but@not-only-with(nicht_nur,sondern_auch) [ auch=also ] meine=my engste=close-adj+SUPERLATIVE Freundin=friend:die_Freundin .
      also: sie ist nicht nur meine engste Freundin, sondern auch meine Kollegin.
    one-or-none.1:
      say: S wir=we | V können=can | O die=DEFINITE Konferenz=conference | L entweder=either@either-or-with(entweder_…_oder) | Vb verschieben=postpone | L2 oder=or | M2@manner-before-verb online=online | V2@verb-last abhalten=hold-event .
      clauses: 2=main
      also:
        - (S V L O / L (V S) O / O V S L) Vb L2 M2 V2 / (S V (O L) / O V S L) M2 V2 L2 Vb
        - wir können die Konferenz verschieben oder online abhalten.
      not: oder > noch / und / sondern @fixed-pair(entweder,oder)
    one-or-none.2:
      say: S ich=i | V habe=have | O weder=neither@neither-nor-with(weder_…_noch) Zeit=time noch=nor Energie=energy | M für=for [ einen=INDEFINITE ] Streit=argument-quarrel .
      also:
        - M V S O / S V M O / O V S M
        - ich habe weder Energie noch Zeit für einen Streit.
        - für einen Streit habe ich weder Energie noch Zeit.
      not: weder Zeit noch > weder Zeit oder / entweder Zeit noch @fixed-pair(weder,noch) / nicht weder Zeit noch @single-negative(weder)
    one-or-none.3:
      say: S Sie=you:Sie+POLITE | V können=can | O Ihren=your:Ihr+POLITE Antrag=application | M entweder=either@either-or-with(entweder_…_oder) online=online | Mb oder=or persönlich=in-person | Vb einreichen=submit .
      also:
        - (S V O / O V S) M (Mb Vb) / S V M Mb O Vb / M Mb V S O Vb
        - Sie können Ihren Antrag entweder persönlich oder online einreichen.
        - Ihren Antrag können Sie entweder persönlich oder online einreichen.
        - Sie können Ihren Antrag online oder persönlich einreichen.
    one-or-none.4:
      say: S weder=neither@neither-nor-with(weder_…_noch) der=DEFINITE Verkäufer=seller noch=nor der=DEFINITE Hersteller=manufacturer | V hat=have>PERFECT | O auf=on>to meine=my Beschwerde=complaint | Vb geantwortet=answer+PARTICIPLE .
      also:
        - O V S Vb
        - weder der Hersteller noch der Verkäufer hat auf meine Beschwerde geantwortet.
        - auf meine Beschwerde hat weder der Hersteller noch der Verkäufer geantwortet.
      not: noch > oder / weder @fixed-pair(weder,noch) / noch nicht @single-negative(weder)
    one-or-none.5:
      say: L entweder=either@either-or-with(entweder_…_oder) | V ist=be | S dieses=this Thermometer=thermometer | C defekt=faulty , | L2 oder=or | S2 du=you | V2 hast=have | O2 hohes=high Fieber=fever .
      clauses: 2=main
      also: (L S V / S V L) C , L2 S2 V2 O2 / (L (V2 S2) / S2 V2 L) O2 , L2 S V C
    story.1:
      say: S Toms=tom+GENITIVE neues=new Dessert=dessert | V enthält=contain | O nicht=not nur=only Pfirsiche=peach+PLURAL , | Ob sondern=but-rather>but auch=also Oliven=olive+PLURAL .
    story.2:
      say: S weder=neither Mia=mia noch=nor Leo=leo | V kann=can | O mehr=more als=than einen=one Löffel=spoonful davon=of+it | Vb essen=eat .
    story.3:
      say: X ehrlich_gesagt=frankly | V musst=must | S du=you | L entweder=either | O das=DEFINITE Rezept=recipe | Vb ändern=change | L2 oder=or | O2 mutigere=brave+COMPARATIVE Freunde=friend+PLURAL | V2@verb-after-object finden=find .
      clauses: 2=main
    story.4:
      say: M ein_wenig=slightly beleidigt=offended | V fügt=add | S Tom=tom | O etwas=some:etwas Essig=vinegar | Vb hinzu=add+PART | L2 und=and | V2 serviert=serve | O2 das=DEFINITE Dessert=dessert | C2 als=as:als Salat=salad .
      clauses: 2=main
    story.5:
      say: S seine=his Freunde=friend+PLURAL | V essen=eat:aufessen | O alles=everything | Vb auf=eat:aufessen+PART | L2 und=and | V2 nennen=call-name | O2 ihn=he | C2 ein=INDEFINITE Genie=genius .
      clauses: 2=main
  questions:
    - Was fügt Tom dem Gericht hinzu? | Essig. | Honig. | Sahne.
    - Wie finden Mia und Leo den Salat? | Großartig. | Zu sauer. | Zu süß.

adding-detail:
  title: Genauer beschreiben
  patterns:
    owner-or-place:
      name: Durch Zugehörigkeit oder Ort beschreiben
      shape:
        - O , dessen S … V
        - O , in dem S … V
      notes: whose-with(dessen) where-clause-with(in_dem) verb-last-in-subclause
      forms:
        - der Autor, das Kind → dessen
        - die Kollegin, die Leute → deren
        - das Haus, in dem … / das Haus, wo …
    extra-information:
      name: Nebenbei etwas ergänzen
      shape: S , der … V , V …
      notes: extra-information relative-word-form verb-last-in-subclause
  sentences:
    owner-or-place.1:
      say: S ich=i | V habe=have | O eine=INDEFINITE Kollegin=colleague:die_Kollegin , | S2 deren=whose-link+FEMININE@whose-with(deren) Tochter=daughter | O2 Cello=cello | V2 spielt=play-music .
      clauses: 2=in-O
      not: deren > dessen @word-agrees-with(deren,Kollegin) / wessen @word-for-this-sense(deren,wessen) / deren die @word-not-needed(die)
    owner-or-place.2:
      say: S das=this:das | V ist=be | C das=DEFINITE Häuschen=cottage , | P2 in=in dem=RELATIVE+DATIVE>where-link@where-clause-with(in_dem) | S2 wir=we | O2 unseren=our ersten=first Sommer=summer | M2 zusammen=together | V2 verbracht=spend-time+PARTICIPLE haben=have>PERFECT .
      clauses: 2=in-C
      also: S V C , P2 S2 M2 O2 V2
      not: in dem > in das @location-case(DATIVE) / in der @noun-gender(Häuschen,NEUTER) / dem @word-needed(in)
    owner-or-place.3:
      say: S Passagiere=passenger+PLURAL , | S2 deren=whose-link+PLURAL@whose-with(deren) Flüge=flight+PLURAL | V2 gestrichen=cancel:streichen+PARTICIPLE wurden=PASSIVE+PAST , | V erhalten=receive | O [ eine=INDEFINITE ] Entschädigung=compensation .
      clauses: 2=in-S
      also: O V S , S2 V2
    owner-or-place.4:
      say: V kennen=know:kennen | S Sie=you:Sie+POLITE | O einen=INDEFINITE+ACCUSATIVE Ort=place , | P2 wo=where-link@where-clause-with(wo) | S2 ich=i | O2 einen=INDEFINITE+ACCUSATIVE Motorroller=scooter | V2 mieten=rent-verb kann=can ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V interviewte=interview-verb+PAST | O einen=INDEFINITE+ACCUSATIVE Autor=author , | S2 dessen=whose-link@whose-with(dessen) erster=first Roman=novel | C2 ein=INDEFINITE Bestseller=bestseller | V2 wurde=become+PAST .
      clauses: 2=in-O
      also: O , S2 C2 V2 , V S
      not: dessen > deren @word-agrees-with(dessen,Autor) / wessen @word-for-this-sense(dessen,wessen) / des @whose-with(dessen)
    extra-information.1:
      say: S mein=my Nachbar=neighbor , | S2 der=RELATIVE@extra-information | C2 pensionierter=retired Ingenieur=engineer | V2 ist=be , | V hat=have>PERFECT | O mein=my Teleskop=telescope | Vb repariert=repair+PARTICIPLE .
      clauses: 2=in-S
      also:
        - O V S (Vb , S2 C2 V2 / , S2 C2 V2 , Vb)
        - mein Nachbar, pensionierter Ingenieur, hat mein Teleskop repariert.
      not: der > wer @word-for-this-sense(der,wer) / den / das @relative-word-form
    extra-information.2:
      say: S die=DEFINITE alte=old Mühle=mill , | S2 die=RELATIVE@extra-information | T2 jahrzehntelang=decade+for-duration | C2 leer=empty | V2 stand=stand+PAST>be , | V ist=be | T jetzt=now | C ein=INDEFINITE Museum=museum .
      clauses: 2=in-S
      also: T V S , S2 T2 C2 V2 , C
      not: die jahrzehntelang leer stand > die stand jahrzehntelang leer @verb-last-in-subclause / das jahrzehntelang leer stand @relative-word-form / was jahrzehntelang leer stand @word-for-this-sense(die,was)
    extra-information.3:
      say: S Frau_Novak=ms-novak , | S2 die=RELATIVE@extra-information | T2 selten=seldom | O2 jemanden=someone>anyone | V2 lobt=praise , | V nannte=call-name+PAST | O meine=my Skizze=sketch | C ein=INDEFINITE Meisterwerk=masterpiece .
      clauses: 2=in-S
      also: O V S , S2 T2 O2 V2 , C / C V S , S2 T2 O2 V2 , O / S , S2 O2 T2 V2 , V O C
    extra-information.4:
      say: S dieser=this Stoff=fabric , | O2 den=RELATIVE+ACCUSATIVE@extra-information | S2 ich=i | P2 in=in Indien=india | V2 gekauft=buy+PARTICIPLE habe=have>PERFECT , | V wurde=PASSIVE+PAST | M von=by:von Hand=hand | Vb gefärbt=dye+PARTICIPLE .
      clauses: 2=in-S
      also: M Vb V S , O2 S2 P2 V2 / M V S , O2 S2 P2 V2 , Vb
      not: den ich > der ich / dem ich @relative-word-form / ich @word-needed(den)
    extra-information.5:
      say: S Leo=leo | V kehrt=return:zurückkehren | T oft=often | P nach=to:nach Kairo=cairo | Vb zurück=return:zurückkehren+PART , | P2 wo=where-link@extra-information | S2 er=he | T2 einst=once-formerly | O2 Journalismus=journalism | V2 studiert=study+PARTICIPLE hat=have>PERFECT .
      clauses: 2=in-P
      also: T V S P Vb , P2 S2 T2 O2 V2 / (S V T / T V S) P , P2 S2 T2 O2 V2 , Vb / P , P2 S2 T2 O2 V2 , V S T Vb
    story.1:
      say: S Mia=mia , | S2 die=RELATIVE | O2 alte=old Bücher=book+PLURAL | V2 über_alles_liebt=adore , | V findet=find | P auf=on>at dem=DEFINITE Markt=market | Pb in=in einem=one davon=of+they | O ein=INDEFINITE Foto=photo .
      clauses: 2=in-S
    story.2:
      say: S es=it | V zeigt=show | O eine=INDEFINITE junge=young Frau=woman | P auf=on der=DEFINITE Veranda=porch des=DEFINITE+GENITIVE Hauses=house , | P2 in=in dem=RELATIVE>where-link | S2 Herr_Silva=mr-silva | V2 wohnt=live:wohnen .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V bringt=bring | O das=DEFINITE Foto=photo | R zu=to Herrn_Silva=mr-silva , | S2 der=RELATIVE | O2 es=it | M2 schweigend=silently:schweigend>in+silence | V2 betrachtet=gaze:betrachten .
      clauses: 2=in-R
    story.4:
      say: S das=this:das | V ist=be | C meine=my Frau=wife:die_Frau , | O2 deren=whose-link+FEMININE Lieblingsbuch=favorite+book | S2 ich=i | T2 vor=ago vierzig=forty Jahren=year+PLURAL | R2 jemandem=someone+DATIVE | V2 geliehen=lend+PARTICIPLE habe=have>PERFECT .
      clauses: 2=in-C
    story.5:
      say: T am=at+DEFINITE nächsten=next Morgen=morning | V findet=find | S er=he | O genau=exactly dieses=this>that Buch=book | P auf=on seiner=his Veranda=porch , | M@long-phrase-last mit=with einem=INDEFINITE Zettel=note von=from Mia=mia .
  questions:
    - Was war mit dem Buch passiert? | Herr Silva hatte es verliehen. | Seine Frau hatte es verkauft. | Ein Dieb hatte es gestohlen.
    - Was findet Herr Silva am nächsten Morgen? | Das Lieblingsbuch seiner Frau. | Noch ein Foto. | Einen alten Brief.

decisions:
  title: Entscheidungen
  patterns:
    action-left-out:
      name: Eine Handlung ersetzen oder auslassen
      shape:
        - statt … zu V , V S
        - S V … , ohne … zu V
      notes: instead-with(statt_…_zu) without-doing-with(ohne_…_zu) infinitive-last
    preferring-an-action:
      name: Sagen, was man lieber tut
      shape:
        - S V lieber … , als … zu V
        - S würde lieber … Vb
      notes: preference-with(lieber) than-with(als) infinitive-last
      forms:
        - gern → lieber → am liebsten
  sentences:
    action-left-out.1:
      say: L2 statt=instead-of@instead-with(statt_…_zu) | O2 einen=INDEFINITE+ACCUSATIVE neuen=new Laptop=laptop | V2 zu=INFINITIVE kaufen=buy , | V habe=have>PERFECT | S ich=i | O den=DEFINITE+ACCUSATIVE alten=old | Vb repariert=repair+PARTICIPLE .
      also:
        - S V O Vb , L2 O2 V2 / S V , L2 O2 V2 , O Vb
        - ich habe den alten Laptop repariert, statt einen neuen zu kaufen.
        - statt einen neuen zu kaufen, habe ich den alten Laptop repariert.
        - O V S Vb , L2 O2 V2
      not: zu kaufen > kaufen / kaufend @fixed-pair(statt,zu) / zu gekauft @verb-form-after(zu,INFINITIVE)
    action-left-out.2:
      say: S er=he | V unterschrieb=sign+PAST | O den=DEFINITE+ACCUSATIVE Mietvertrag=lease , | L2 ohne=without@without-doing-with(ohne_…_zu) | O2 einen=INDEFINITE+ACCUSATIVE Anwalt=lawyer | V2 zu=INFINITIVE konsultieren=consult .
      also: L2 O2 V2 , V S O / O V S , L2 O2 V2 / S V , L2 O2 V2 , O
      not: einen Anwalt zu konsultieren > zu konsultieren einen Anwalt @infinitive-last / einen Anwalt konsultieren / einen Anwalt konsultierend @fixed-pair(ohne,zu)
    action-left-out.3:
      say: S wir=we | V sollten=should | Vb zusammenarbeiten=cooperate , | L2 statt=instead-of@instead-with(statt_…_zu) | O2 uns_gegenseitig=each-other:sich_gegenseitig | V2 zu=INFINITIVE beschuldigen=blame .
      also: L2 O2 V2 , V S Vb / S V , L2 O2 V2 , Vb
    action-left-out.4:
      say: V kannst=can | S du=you | O diesen=this Film=movie | Vb verstehen=understand , | L2 ohne=without@without-doing-with(ohne_…_zu) | O2 [ die=DEFINITE ] Untertitel=subtitle+PLURAL | V2 zu=INFINITIVE lesen=read ?
      also:
        - V S O , L2 O2 V2 , Vb / V S , L2 O2 V2 , O Vb / S V O Vb , L2 O2 V2
        - L2 O2 V2 , V S O Vb
      not: zu lesen > lesen @fixed-pair(ohne,zu) / nicht zu lesen @single-negative(ohne) / zu liest @verb-form-after(zu,INFINITIVE)
    action-left-out.5:
      say: L2 statt=instead-of@instead-with(statt_…_zu) | O2 ihr=their Klavier=piano | V2 zu=INFINITIVE verkaufen=sell , | V spendeten=donate+PAST | S sie=they | O es=it | R einer=INDEFINITE+DATIVE Schule=school .
      also:
        - statt es zu verkaufen, spendeten sie einer Schule ihr Klavier.
        - sie spendeten ihr Klavier einer Schule, statt es zu verkaufen.
        - sie spendeten einer Schule ihr Klavier, statt es zu verkaufen.
        - statt es zu verkaufen, spendeten sie ihr Klavier einer Schule.
    preferring-an-action.1:
      say: S ich=i | V gehe=go>walk | X lieber=gladly+COMPARATIVE>prefer@preference-with(lieber) | M zu_Fuß=on+foot>walk , | L2 als=than | O2 einen=INDEFINITE+ACCUSATIVE überfüllten=crowded Bus=bus | V2 zu=INFINITIVE nehmen=take-transport .
      also: (X V S M / M V S X) , L2 O2 V2
      not: lieber > mehr gern / gerner @preference-with(lieber) / liebsten @form-needed(COMPARATIVE)
    preferring-an-action.2:
      say: V würdest=CONDITIONAL | S du=you | X lieber=gladly+COMPARATIVE>prefer@preference-with(lieber) | O [ die=DEFINITE ] Zwiebeln=onion+PLURAL | Vb hacken=chop | L2 oder=or | O2 [ die=DEFINITE ] Kartoffeln=potato+PLURAL | V2@verb-after-object schälen=peel ?
      clauses: 2=main
      also: V S X O2 V2 L2 O Vb
    preferring-an-action.3:
      say: S viele=many Angestellte=employee:der_Angestellte+PLURAL | V arbeiten=work | X lieber=gladly+COMPARATIVE>prefer@preference-with(lieber) | P zu_Hause=at+home , | L2 als=than | T2 jeden=every Tag=day | V2 zu=INFINITIVE pendeln=commute .
      also: (X V S P / S V P X / P V S X) , L2 T2 V2
      not: als > dann / dass / von @than-with(als)
    preferring-an-action.4:
      say: S wir=we | V würden=CONDITIONAL | X lieber=gladly+COMPARATIVE>prefer@preference-with(lieber) | O Geld=money | Vb verlieren=lose , | L2 als=than | O2 unsere=our Kunden=client+PLURAL | V2 [ zu=INFINITIVE ] täuschen=deceive .
      also: X V S O Vb , L2 O2 V2
      not: als unsere Kunden zu täuschen > als zu täuschen unsere Kunden @infinitive-last / dann unsere Kunden zu täuschen @than-with(als) / als unsere Kunden zu getäuscht @verb-form-after(zu,INFINITIVE)
    preferring-an-action.5:
      say: S Sara=sara | V löst=solve | O Probleme=problem+PLURAL | X lieber=gladly+COMPARATIVE>prefer@preference-with(lieber) , | L2 als=than | O2 sich=REFLEXIVE+complain | O2b darüber=about+they | V2 zu=INFINITIVE beschweren=complain .
      also: (S V X O / X V S O / O V S X) , L2 O2 O2b V2
    story.1:
      say: S ein=INDEFINITE renommiertes=prestigious Krankenhaus=hospital in=in Kanada=canada | V bietet=offer | R Sara=sara | O eine=INDEFINITE gut_bezahlte=well-paid Stelle=job:die_Stelle als=as:als Direktorin=director:die_Direktorin | Vb an=offer+PART .
    story.2:
      say: L2 statt=instead-of | V2 zu=INFINITIVE feiern=celebrate , | V fegt=sweep | S sie=she | O die=DEFINITE Terrasse=terrace , | L3 ohne=without | O3 ein=INDEFINITE Wort=word | V3 zu=INFINITIVE sagen=say .
    story.3:
      say: X ehrlich_gesagt=frankly | V behandle=treat-medically | S ich=i | Xb lieber=gladly+COMPARATIVE>prefer | O Patienten=patient+PLURAL , | L2 als=than | T2 den=DEFINITE ganzen=whole>all Tag=day | P2 in=in Besprechungen=meeting+PLURAL | V2 zu=INFINITIVE sitzen=sit .
    story.4:
      say: L dann=then | V lass=let+IMPERATIVE@suggestion-with(lass_uns) | O uns=we+ACCUSATIVE | P in=in der=DEFINITE Stadt=town | Vb bleiben=stay , | P2 in=in der=RELATIVE>where-link | S2 du=you | C2 glücklich=happy | V2 bist=be .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V ist=be | C erleichtert=relieved , | L2 und=and | S2 Omar=omar | V2 gesteht=confess , | L3 dass=that-clause | S3 er=he | O3 ihre=their Pässe=passport+PLURAL | X3 sowieso=anyway | V3 verloren=lose+PARTICIPLE hat=have>PERFECT .
      clauses: 2=main 3=O2
  questions:
    - Warum will Sara die Stelle nicht? | Sie behandelt lieber Patienten. | Das Gehalt ist niedrig. | In Kanada ist es zu kalt.
    - Was gesteht Omar? | Er hat die Pässe verloren. | Er hat die Tickets gekauft. | Er hat Angst vor dem Fliegen.

in-a-meeting:
  title: In der Besprechung
  patterns:
    said-or-believed:
      name: Was man sagt oder annimmt
      shape:
        - S soll … Vb
        - es wird Vb , dass S … V
      notes: hearsay-with(sollen) passive-with(werden) placeholder-subject(es)
      forms:
        - sie ist streng → sie soll streng sein
        - man erwartet → es wird erwartet
    recommending-and-insisting:
      name: Empfehlen und fordern
      shape:
        - S empfiehlt R , … zu V
        - S verlangt , dass S … V
      notes: ask-someone-with(zu) that-clause-with(dass) verb-last-after(dass)
      forms:
        - bestehen auf → darauf bestehen, dass …
  sentences:
    said-or-believed.1:
      say: S die=DEFINITE neue=new Direktorin=director:die_Direktorin | V soll=should>say+EVIDENTIAL@hearsay-with(sollen) | C sehr=very anspruchsvoll=demanding | Vb sein=be .
      also: C V S Vb
      not: sein > zu sein @plain-verb-with(sollen) / ist / sei @one-verb-changes
    said-or-believed.2:
      say: X es=it+PLACEHOLDER | V wird=PASSIVE@passive-with(werden) | Vb erwartet=expect+PARTICIPLE , | L2 dass=that-clause | S2 unsere=our Gewinne=profit+PLURAL | T2 nächstes=next Jahr=year | M2 deutlich=significantly | V2 steigen=rise .
      clauses: 2=S
      also:
        - X V Vb , L2 T2 S2 M2 V2
        - erwartet wird, dass unsere Gewinne nächstes Jahr deutlich steigen.
        - dass unsere Gewinne nächstes Jahr deutlich steigen, wird erwartet.
      not: es wird erwartet > es wird erwarten @form-needed(PARTICIPLE) / es werden erwartet @verb-agrees / wird erwartet @word-needed(es)
    said-or-believed.3:
      say: S man=one-general | V vermutet=suspect>believe@hearsay-with(man_vermutet) , | L2 dass=that-clause | S2 ein=INDEFINITE defektes=faulty Kabel=cable | O2 den=DEFINITE+ACCUSATIVE Brand=fire-blaze | V2 verursacht=cause+PARTICIPLE hat=have>PERFECT .
      clauses: 2=O
      also:
        - S V , L2 O2 S2 V2 / L2 S2 O2 V2 , V S
        - man vermutet, ein defektes Kabel hat den Brand verursacht.
        - ein defektes Kabel hat den Brand verursacht, vermutet man.
    said-or-believed.4:
      say: S die=DEFINITE beiden=both>two Konzerne=corporation+PLURAL | V sollen=should>report-verb+EVIDENTIAL@hearsay-with(sollen) | O eine=INDEFINITE Fusion=merger | Vb planen=plan-verb .
      also: O V S Vb
      not: eine Fusion planen > planen eine Fusion @second-verb-last / eine Fusion zu planen / eine Fusion planend @plain-verb-with(sollen)
    said-or-believed.5:
      say: X es=it+PLACEHOLDER | V wird=PASSIVE@passive-with(werden) | Vb geschätzt=estimate+PARTICIPLE , | L2 dass=that-clause | S2 das=DEFINITE Projekt=project | T2 ein=INDEFINITE Jahrzehnt=decade | V2 dauern=take-time wird=FUTURE .
      clauses: 2=S
      also:
        - geschätzt wird, dass das Projekt ein Jahrzehnt dauern wird.
        - das Projekt wird geschätzt ein Jahrzehnt dauern.
        - es wird geschätzt, das Projekt wird ein Jahrzehnt dauern.
        - dass das Projekt ein Jahrzehnt dauern wird, wird geschätzt.
    recommending-and-insisting.1:
      say: S ich=i | V empfehle=recommend | R [ Ihnen=you:Sie+DATIVE ] , | O2 eine=INDEFINITE Sicherungskopie=backup Ihrer=your:Ihr+GENITIVE Daten=data | V2 zu=INFINITIVE@ask-someone-with(zu) machen=make .
      clauses: 2=O
      not: zu machen > machen @word-needed(zu) / zu gemacht @verb-form-after(zu,INFINITIVE) / machen zu @word-before-word(zu,machen)
    recommending-and-insisting.2:
      say: S Frau_Novak=ms-novak | V besteht=insist | O darauf=on+it>insist@verb-takes-preposition(bestehen,auf) , | L2 dass=that-clause | S2 jeder=every Mitarbeiter=employee | C2 pünktlich=punctual | V2 ist=be .
      clauses: 2=Ob
      also: O , L2 S2 C2 V2 , V S / L2 S2 C2 V2 , O V S
      not: darauf > daran / dafür @verb-takes-preposition(bestehen,auf) / auf @word-needed(darauf)
    recommending-and-insisting.3:
      say: S ich=i | V schlage=suggest | Vb vor=suggest+PART , | L2 dass=that-clause@that-clause-with(dass) | S2 wir=we | O2 die=DEFINITE Werbekampagne=advertising+campaign | T2 auf=on>until den=DEFINITE+ACCUSATIVE Frühling=spring | V2 verschieben=postpone .
      clauses: 2=O
      also:
        - ich schlage vor, wir verschieben die Werbekampagne auf den Frühling.
        - L2 S2 O2 T2 V2 , V S Vb
    recommending-and-insisting.4:
      say: S die=DEFINITE Arbeiter=worker+PLURAL | V verlangten=demand+PAST , | L2 dass=that-clause@ask-someone-with(dass) | S2 die=DEFINITE Firma=company | O2 ihre=their Löhne=wage+PLURAL | V2 erhöht=raise .
      clauses: 2=O
      also:
        - L2 S2 O2 V2 , V S
        - die Arbeiter verlangten, dass ihre Firma die Löhne erhöht.
      not: ihre Löhne erhöht > erhöht ihre Löhne @verb-last-after(dass) / ihre Löhne erhöhen / ihre Löhne zu erhöhen @verb-agrees
    recommending-and-insisting.5:
      say: V empfehlen=recommend | S Sie=you:Sie+POLITE | R mir=i+DATIVE , | O2 einen=INDEFINITE+ACCUSATIVE anderen=other Lieferanten=supplier | V2 zu=INFINITIVE@ask-someone-with(zu) suchen=look-for ?
      clauses: 2=O
      also: S V R , O2 V2 / V S , R O2 V2
    story.1:
      say: S der=DEFINITE neue=new Kunde=client , ein=INDEFINITE wohlhabender=wealthy Bankier=banker , | V soll=should>say+EVIDENTIAL | O das=DEFINITE Warten=wait+VERBAL_NOUN | Vb hassen=hate .
    story.2:
      say: S ich=i | V bestehe=insist | O darauf=on+it>insist , | L2 dass=that-clause | S2 Sie=you:Sie+POLITE | T2 morgen=tomorrow | T2b um=at:um Punkt=precisely:Punkt neun=nine Uhr=oclock | P2 hier=here | V2 sind=be .
      clauses: 2=Ob
    story.3:
      say: S Mia=mia | V kommt=come>arrive | T zwanzig=twenty Minuten=minute+PLURAL zu=too spät=late-adv | L2 und=and | V2 betritt=enter | M2 nervös=nervously | O2 einen=INDEFINITE leeren=empty Konferenzraum=conference-room .
      clauses: 2=main
    story.4:
      say: V haben=have>PERFECT | S wir=we | O den=DEFINITE Kunden=client | M meinetwegen=because-of+i | Vb verloren=lose+PARTICIPLE ?
    story.5:
      say: S er=he | V wird=PASSIVE | T um=at:um zehn=ten | Vb erwartet=expect+PARTICIPLE , | L2 aber=but | S2 ich=i | V2 habe=have>PERFECT | O2 neun=nine | V2b gesagt=say+PARTICIPLE , | L3 weil=because | S3 ich=i | O3 Sie=you:Sie+POLITE | M3 gut=well | V3 kenne=know:kennen .
      clauses: 2=main 3=under-2
  questions:
    - Wie viel Verspätung hat Mia? | Zwanzig Minuten. | Fünf Minuten. | Eine Stunde.
    - Warum ist der Kunde nicht da? | Die Besprechung beginnt erst später. | Er ist schon gegangen. | Er hat seinen Zug verpasst.

two-sides:
  title: Zwei Seiten
  patterns:
    contrasting-facts:
      name: Zwei Tatsachen gegenüberstellen
      shape: S V … , während S … V
      notes: whereas-with(während) verb-last-after(während)
    despite-obstacles:
      name: Was trotz eines Hindernisses gilt
      shape:
        - trotz M V S …
        - S V … , auch wenn S … V
      notes: despite-with(trotz) preposition-takes-case(trotz,GENITIVE) even-if-with(auch_wenn)
      forms:
        - der Regen → trotz des Regens
        - seine Rente → trotz seiner Rente
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V ist=be | C Optimist=optimist , | L2 während=whereas@whereas-with(während) | S2 seine=his Frau=wife:die_Frau | C2 Pessimistin=pessimist:die_Pessimistin | V2 ist=be .
      also: L2 S2 C2 V2 , V S C / L2 S C V , V2 S2 C2 / S2 V2 C2 , L2 S C V
      not: seine Frau Pessimistin ist > seine Frau ist Pessimistin / ist seine Frau Pessimistin @verb-last-after(während) / seiner Frau Pessimistin ist @subject-case(NOMINATIVE)
    contrasting-facts.2:
      say: S ich=i | V mag=like | O zeitgenössische=contemporary Architektur=architecture , | L2 während=whereas@whereas-with(während) | S2 mein=my älterer_Bruder=older-brother | O2 mittelalterliche=medieval Burgen=castle+PLURAL | V2 bevorzugt=prefer .
      also: L2 S2 O2 V2 , V S O / L2 S O V , V2 S2 O2 / S2 V2 O2 , L2 S O V
    contrasting-facts.3:
      say: S die=DEFINITE städtische=urban Bevölkerung=population | V wächst=grow , | L2 während=whereas@whereas-with(während) | S2 die=DEFINITE ländliche=rural [ Bevölkerung=population ] | V2 schrumpft=shrink .
      also: L2 S2 V2 , V S / L2 S V , V2 S2 / S2 V2 , L2 S V
      not: während > trotz @whereas-with(während) / während dass @word-not-needed(dass) / statt @whereas-with(während)
    contrasting-facts.4:
      say: S du=you | V hast=have | O ein=INDEFINITE festes=fixed Gehalt=salary , | L2 während=whereas@whereas-with(während) | O2 sich=REFLEXIVE+change-intransitive | S2 mein=my Einkommen=income | T2 jeden=every Monat=month | V2 ändert=change-intransitive .
      also: S V O , L2 S2 O2 T2 V2 / L2 (S2 O2) T2 V2 , V S O / L2 S O V , V2 (O2 S2) T2 / S2 V2 O2 T2 , L2 S O V
    contrasting-facts.5:
      say: S Eulen=owl+PLURAL | V jagen=hunt | T meistens=usually | Tb nachts=at+night , | L2 während=whereas@whereas-with(während) | S2 Adler=eagle+PLURAL | T2 am=at+DEFINITE Tag=daytime | V2 jagen=hunt .
      also: T V S Tb , L2 S2 T2 V2 / L2 S2 T2 V2 , V S T Tb / L2 S T Tb V , V2 S2 T2 / S2 V2 T2 , L2 S T Tb V
      not: Adler am Tag jagen > Adler jagen am Tag / jagen Adler am Tag @verb-last-after(während) / Adler am Tag jagt @verb-agrees
    despite-obstacles.1:
      say: M trotz=despite@despite-with(trotz) des=DEFINITE+GENITIVE@preposition-takes-case(trotz,GENITIVE) starken=heavy-intense Regens=rain+GENITIVE | V schaffte=manage+PAST>finish | S sie=she | O ihren=her ersten=first Marathon=marathon .
      also:
        - S V (M O) / O V S M
        - trotz starken Regens schaffte sie ihren ersten Marathon.
      not: trotz > obwohl @word-for-this-sense(trotz,obwohl) / trotzdem @word-for-this-sense(trotz,trotzdem) / trotz von @word-not-needed(von)
    despite-obstacles.2:
      say: S ich=i | V werde=FUTURE | Vb weiterschreiben=continue+write , | L2 auch_wenn=even-if@even-if-with(auch_wenn) | S2 niemand=nobody | O2 meinen=my+ACCUSATIVE Roman=novel | V2 veröffentlicht=publish .
      also: S V Vb , L2 O2 S2 V2 / L2 (S2 O2) V2 , (V S) Vb / S V , L2 S2 O2 V2 , Vb
      not: meinen Roman veröffentlicht > veröffentlicht meinen Roman @verb-last-after(auch_wenn) / meinen Roman nicht veröffentlicht @single-negative(niemand) / meinen Roman veröffentlichen @verb-agrees
    despite-obstacles.3:
      say: M trotz=despite@despite-with(trotz) seiner=his+GENITIVE bescheidenen=modest-small Rente=pension | V hilft=help | S er=he | O seinen=his+DATIVE Nachbarn=neighbor+PLURAL | T immer=always | Mb großzügig=generously .
      also: (M V S / S V M) (O T Mb / T (Mb O)) / (S V O / O V S) (M T Mb / T Mb , M)
      not: seiner bescheidenen > seine bescheidene @preposition-takes-case(trotz,GENITIVE) / seines bescheidenen @noun-gender(Rente,FEMININE) / seiner bescheidene @adjective-ending-after(seiner)
    despite-obstacles.4:
      say: S ihr=you-plural | V müsst=must | O die=DEFINITE Regeln=rule+PLURAL | Vb befolgen=obey:befolgen , | L2 auch_wenn=even-if@even-if-with(auch_wenn) | S2 sie=they | C2 absurd=absurd | V2 scheinen=seem .
      also:
        - L2 S2 C2 V2 , (V S) O Vb / O V S Vb , L2 S2 C2 V2 / S V O , L2 S2 C2 V2 , Vb
        - auch wenn die Regeln absurd scheinen, müsst ihr sie befolgen.
    despite-obstacles.5:
      say: M trotz=despite@despite-with(trotz) mehrerer=several+GENITIVE Rückschläge=setback+PLURAL | V sind=be | S wir=we | Mb hinsichtlich=in-terms-of>about des=DEFINITE+GENITIVE Ergebnisses=outcome | T weiterhin=still:weiterhin | C optimistisch=optimistic .
      also: (M V S / S V M) (Mb T C / T (C Mb)) / (Mb V S / S V Mb) M T C / S V (T (C Mb) / Mb T C) , M
    story.1:
      say: S Nina=nina | V will=want | O die=DEFINITE Sterne=star+PLURAL | Vb beobachten=watch:beobachten , | L2 während=whereas | S2 Leo=leo | P2 am=at+DEFINITE>next-to Kamin=fireplace | V2 bleiben=stay will=want .
    story.2:
      say: S ich=i | V gehe=go | P auf=on>up den=DEFINITE Hügel=hill , | L2 auch_wenn=even-if | S2 ich=i | M2 allein=alone | V2 gehen=go muss=must .
    story.3:
      say: M trotz=despite des=DEFINITE+GENITIVE eisigen=icy Windes=wind | V trägt=carry | S Leo=leo | O ihr=her Teleskop=telescope | L2 und=and | V2 murrt=grumble | T2 ständig=constantly .
      clauses: 2=main
    story.4:
      say: P auf=on dem=DEFINITE Gipfel=top | V schaut=look | S er=he | Pb durch=through das=DEFINITE Teleskop=telescope | L2 und=and | V2 schnappt=gasp | M2 vor=because-of:vor Erstaunen=amazement | V2b nach_Luft=gasp+PART .
      clauses: 2=main
    story.5:
      say: T zwei=two Stunden=hour+PLURAL später=later | V will=want | S Nina=nina | M unbedingt=desperately | P nach_Hause=to+home , | L2 während=whereas | S2 Leo=leo | V2 sich=REFLEXIVE weigert=refuse | V3 zu=INFINITIVE gehen=go>leave .
      clauses: 3=O2
  questions:
    - Was macht Leo auf dem Weg nach oben? | Er trägt das Teleskop. | Er singt ein Lied. | Er macht Fotos.
    - Wer will am Ende nach Hause? | Nina. | Leo. | Beide.
