emphasis:
  title: Důraz
  patterns:
    singling-out:
      name: Vytýkáme osobu nebo věc
      shape:
        - právě S V O
        - O V právě S
        - byl to C , kdo V+l O
      notes: single-out-with(právě) focus-last emphasis-first
    leading-up:
      name: Jak připravit hlavní sdělení
      shape:
        - to , co V , je C
        - jediné , co V , je C
      notes: lead-up-with(co) focus-last
  sentences:
    singling-out.1:
      say: O@topic-first [ tu=that ] zkamenělinu=fossil | P u=at>near starého=old mostu=bridge | V@verb-before-new-subject našla=find+PAST | S@focus-last právě=precisely:právě+EMPHASIS@single-out-with(právě) Nina=nina .
      also:
        - S (V O P) / O V (P S) / P (V O) S
        - tu zkamenělinu u starého mostu našla Nina.
        - tu zkamenělinu našla u starého mostu Nina.
      not: právě Nina > právě Ninu / právě Ninou @subject-case(NOMINATIVE) / právo Nina @single-out-with(právě)
    singling-out.2:
      say: S@emphasis-first právě=precisely:právě+EMPHASIS@single-out-with(právě) jednoduchost=simplicity | V činí=make:činit | O tento=this návrh=design | C tak=so-degree krásným=beautiful+INSTRUMENTAL .
      also: S O V C / O V C S / C (V O) S
      not: krásným > krásnou / krásná / krásného @complement-case(INSTRUMENTAL)
    singling-out.3:
      say: S@emphasis-first právě=precisely:právě+EMPHASIS@single-out-with(právě) vy=you:vy | Vb jste=AUXILIARY | O mě=i+ACCUSATIVE | V uklidnila=reassure+PAST , | L2 když=when-link | V2b jsem=AUXILIARY+i | V2@verb-after-clitics chtěla=want+PAST | V2c zavřít=close | O2 ateliér=studio .
      also:
        - (S Vb O V / V Vb O S) , L2 V2b V2 (V2c O2) / L2 V2b V2 (V2c O2) , (S Vb O V / V Vb O S)
        - vy jste mě uklidnila, když jsem chtěla zavřít ateliér.
        - když jsem chtěla zavřít ateliér, uklidnila jste mě vy.
      not: vy jste mě > vy mě jste @clitic-cluster / vás jste mě @subject-case(NOMINATIVE) / ty jsi mě @form-matches-listener
    singling-out.4:
      say: P@emphasis-first právě=precisely:právě+EMPHASIS@single-out-with(právě) v=in Tokiu=tokyo | Vb jsme=AUXILIARY+we | T poprvé=first-time | V spolupracovaly=collaborate+PAST+FEMININE | O na=on velkém=large projektu=project .
      also:
        - P Vb (V T O) / T Vb (V O) P / O Vb (T V) P
        - na velkém projektu jsme poprvé spolupracovaly v Tokiu.
        - poprvé jsme na velkém projektu spolupracovaly v Tokiu.
    singling-out.5:
      say: O@topic-first [ jeho=his ] kolegy=colleague+PLURAL | V uráží=offend | S@focus-last [ právě=precisely:právě+EMPHASIS@single-out-with(právě) ] jeho=his sarkasmus=sarcasm , ne=not [ jeho=his ] kritika=criticism .
      also:
        - S , (V O)
        - právě jeho sarkasmus uráží jeho kolegy, ne jeho kritika.
    leading-up.1:
      say: S [ to=that:to@lead-up-with(co) ] , | O2 co=RELATIVE>what | V2 potřebuji=need+i , | V je=be | C@focus-last prostorná=spacious místnost=room:místnost s=with dobrým=good větráním=ventilation .
      clauses: 2=in-S
      also: C V S , O2 V2
      not: co > které / že / kdo @fixed-pair(to,co)
    leading-up.2:
      say: S [ to=that:to@lead-up-with(co) ] , | O2 co=RELATIVE>what | M2 na=on>about Nině=nina | V2 obdivujeme=admire+we | M2b nejvíc=most , | V je=be | C@focus-last její=her odolnost=resilience v=in těžkých=difficult časech=times-period .
      clauses: 2=in-S
      also:
        - S , O2 (M2 V2 M2b) , V C / C V S , O2 M2 (V2 M2b)
        - (M2 V2 M2b) C ~O2 ~V
    leading-up.3:
      say: S [ to=that:to@lead-up-with(co) ] , | S2 co=RELATIVE>what | O2@topic-before-comment výzkumníky=researcher+PLURAL | V2 znepokojuje=worry-someone , | V je=be | C@focus-last ztráta=loss biodiverzity=biodiversity v=in našich=our řekách=river+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 V2 O2 , V C / C V S , S2 (O2 V2)
        - O2 V2 C ~S2 ~V
      not: co > které / že / kdo @fixed-pair(to,co)
    leading-up.4:
      say: S jediné=only-adj>all@lead-up-with(jediné) , | O2 co=RELATIVE | T2 po=after únavné=tedious poradě=meeting | V2 chci=want+i , | V je=be | C@focus-last osvěžující=refreshing procházka=walk-noun .
      clauses: 2=in-S
      also: S , O2 V2 T2 , V C / C V S , O2 (T2 V2) / T2 V S , O2 V2 , C
      not: procházka > procházku / procházce / procházky @complement-case(NOMINATIVE)
    leading-up.5:
      say: S první=first>first-adv@lead-up-with(první) , | O2 co=RELATIVE>what | V2b byste=CONDITIONAL+you | V2@verb-after-clitics měl=should | V2c udělat=do:udělat , | V je=be | V3 odpojit=unplug+INFINITIVE | O3 všechny=all>every spotřebiče=appliance+PLURAL | P3 v=in kuchyni=kitchen .
      clauses: 2=in-S 3=C
      also: S , O2 V2b V2 V2c , V V3 P3 O3 / V3 (O3 P3) V S , O2 V2b V2 V2c
    story.1:
      say: T každé=every ráno=morning | S pan_Silva=mr-silva | V zjistil=discover:zjistit+PAST , | L2 že=that-clause | E2 mu=he+DATIVE>his | P2 ze=from zahrady=garden | V2 zmizela=disappear+PAST | S2@new-subject-last další=other:další sazenice=seedling .
      clauses: 2=O
    story.2:
      say: V jsem=be+i | Vb si=REFLEXIVE | C jistý=certain , | L2 že=that-clause | E2 mi=i+DATIVE>my | O2@topic-before-comment zeleninu=vegetable | V2 ničí=destroy | S2@focus-last právě=precisely:právě+EMPHASIS váš=your:váš pes=dog .
      clauses: 2=O
    story.3:
      say: S Tom=tom | M neochotně=reluctantly | V souhlasil=agree-consent+PAST , | L2 že=that-clause | M2@pronoun-early s=with ním=he | V2 stráví=spend-time+FUTURE | O2 chladnou=chilly noc=night | M2b hlídáním=watch:hlídat+VERBAL_NOUN zahrady=garden .
      clauses: 2=O
    story.4:
      say: S to=that:to , | O2 co=RELATIVE>what | T2 o=at:o půlnoci=midnight | V2 spatřili=see:spatřit+PAST+they , | V byla=be+PAST | C armáda=army hlemýžďů=snail+GENITIVE | V3@relative-after-noun pochodující=march-verb+PARTICIPLE | P3 k=toward salátu=lettuce:salát .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T druhý=second>next den=day | V dostal=receive:dostat+PAST | S pes=dog | O oficiální=formal omluvu=apology a=and obrovskou=enormous kost=bone .
  questions:
    - Kdo ničil zeleninu? | Hlemýždi. | Holubi. | Tomův pes.
    - Co dostal pes kromě omluvy? | Kost. | Míč. | Deku.

whatever-happens:
  title: Ať se děje cokoli
  patterns:
    no-matter-how:
      name: Když na míře nezáleží
      shape:
        - ať V S jakkoli C , V C
        - ať V sebevíc , V O
      notes: no-matter-with(ať) fixed-pair(ať,jakkoli)
      forms:
        - jak → jakkoli
        - víc → sebevíc
        - věrohodněji → sebevěrohodněji
    covering-every-case:
      name: Co platí v každém případě
      shape:
        - ať V cokoli , V O
        - V O , ať V , nebo ne
      notes: no-matter-with(ať) whether-or-not-with(nebo_ne)
      forms:
        - co → cokoli
        - kdo → kdokoli
        - kam → kamkoli
        - který → kterýkoli
  sentences:
    no-matter-how.1:
      say: L2 ať=no-matter@no-matter-with(ať) | V2 je=be | S2 Sára=sara | C2 jakkoli=any+how:jakkoli unavená=tired , | M@topic-first ke=toward>with svým=her:svůj pacientům=patient+PLURAL | V je=be+she | T@frequency-after-verb vždy=always:vždy | C taktní=tactful .
      also:
        - L2 (V2 S2) C2 , (M V T C / (V T) (M C) / V M T C) / S2 V (T (M C) / M T C) , L2 V2 C2 / L2 V2 C2 , S2 V (T (M C) / M T C)
        - jakkoli je Sára unavená, ke svým pacientům je vždy taktní.
        - jakkoli je Sára unavená, je vždy taktní ke svým pacientům.
        - C2 (S2 V2) , (M V T C / (V T) (M C) / V M T C) ~L2
      not: jakkoli > jakákoli / cokoli / kdokoli @fixed-pair(ať,jakkoli)
    no-matter-how.2:
      say: L2 ať=no-matter@no-matter-with(ať) | O2 mi=i+DATIVE | V2@verb-after-clitics lichotíš=flatter+you | M2 sebevíc=how+much:sebevíc , | O@topic-first [ své=my:svůj ] auto=car | R ti=you+DATIVE | V@verb-after-clitics nepůjčím=not+lend+FUTURE+i .
      also: L2 O2 (V2 M2) , (O R V / V R O) / (O R V / V R O) , L2 O2 (V2 M2)
      not: ať mi > aby mi / jestli mi @fixed-pair(ať,sebevíc) / ať mě @verb-takes-case(lichotit,DATIVE)
    no-matter-how.3:
      say: L2 ať=no-matter@no-matter-with(ať) | V2 čistíme=clean-verb:čistit+we | O2 balkon=balcony | T2 jakkoli=any+how:jakkoli často=often , | S holubi=pigeon+PLURAL | Vb se=REFLEXIVE | T vždycky=always | V vrátí=return .
      also:
        - L2 (V2 O2) T2 , (S Vb (T V) / T Vb S V) / S Vb (T V) , L2 (V2 O2) T2
        - T2 (V2 O2) , S Vb (T V) / S Vb (T V) , T2 (V2 O2) ~L2
    no-matter-how.4:
      say: S novinář=journalist | V musí=must | Vc ověřit=check:ověřit | O každou=every fámu=rumor , | L2 ať=no-matter@no-matter-with(ať) | V2 zní=sound-verb+it | C2 jakkoli=any+how:jakkoli věrohodně=plausible .
      also:
        - (S V O Vc / O V S Vc) , L2 V2 C2 / S V O , L2 V2 C2 , Vc / O , L2 V2 C2 , V S Vc / L2 V2 C2 , S V (Vc O)
        - S V (Vc O) , C2 V2 / C2 V2 , S V (Vc O) ~L2
      not: jakkoli věrohodně > jakýkoli věrohodně / cokoli věrohodně @fixed-pair(ať,jakkoli) / jakkoli věrohodný @form-needed(ADVERBIAL)
    no-matter-how.5:
      say: L2 ať=no-matter@no-matter-with(ať) | V2b se=REFLEXIVE | S2 úkol=task | V2 zdá=seem | C2 jakkoli=any+how:jakkoli náročný=daunting , | S tyto=this ženy=woman+PLURAL | O ho=it:on | V dokončí=finish+FUTURE .
      also:
        - S (S2 V) , L2 V2b V2 C2 ~O
        - L2 V2b V2 S2 C2 , S O V / S O V , L2 V2b (S2 V2) C2
        - jakkoli náročný se úkol zdá, tyto ženy ho dokončí.
        - jakkoli se úkol zdá náročný, tyto ženy ho dokončí.
    covering-every-case.1:
      say: L2 ať=no-matter@no-matter-with(ať) | V2b se=REFLEXIVE | P2 v=in>at práci=work-noun | V2 stane=happen | S2@focus-last cokoli=whatever , | T vždycky=always | Vb se=REFLEXIVE | R mi=i+DATIVE | V@verb-after-clitics můžeš=can+you | Vc svěřit=confide .
      also:
        - L2 V2b (P2 V2 S2 / V2 (P2 S2)) , (T Vb R V Vc / V Vb R (T Vc)) / (T Vb R V Vc / V Vb R (T Vc)) , L2 V2b (P2 V2 S2 / V2 (P2 S2))
        - S2 V2b (P2 V2) , (T Vb R V Vc / V Vb R T Vc) ~L2
      not: cokoli > kdokoli / kterýkoli / čímkoli @fixed-pair(ať,cokoli)
    covering-every-case.2:
      say: L2 ať=no-matter@no-matter-with(ať) | O2@topic-first tento=this důmyslný=ingenious mechanismus=mechanism | V2 navrhl=design-verb+PAST | S2@focus-last kdokoli=whoever , | V věděl=know+PAST | O hodně=much | Ob o=about hodinách=clock .
      also:
        - L2 (O2 V2) S2 , (V (O Ob) / Ob V O)
        - S2 (V2 O2) , (V (O Ob) / Ob V O) ~L2
      not: kdokoli > kohokoli / komukoli / kýmkoli @subject-case(NOMINATIVE)
    covering-every-case.3:
      say: O@topic-first fakturu=invoice | V musíme=must+we | Vc zaplatit=pay , | L2 ať=no-matter>whether@whether-or-not-with(ať_…_nebo_ne) | V2b se=REFLEXIVE | E2 nám=we+DATIVE | S2 výsledek=result | V2 líbí=like:líbit_se , | X2@repeat-left-out nebo=or ne=not .
      also: (O (V Vc) / V (O Vc)) , L2 V2b E2 (S2 V2) , X2 / L2 V2b E2 (S2 V2) , X2 , (O (V Vc) / V (O Vc))
    covering-every-case.4:
      say: L2 ať=no-matter@no-matter-with(ať) | V2 jde=go | S2 Mia=mia | P2@focus-last kamkoli=wherever , | V bere=take:brát+she | Vb [ si=REFLEXIVE ] | M [ s=with sebou=self:sebe ] | O skicář=sketchbook a=and několik=a-few tužek=pencil+GENITIVE .
      also:
        - L2 S2 V2 P2 , V Vb M O / S2 Vb (V M) O , L2 V2 P2 / L2 V2 P2 , S2 Vb (V M) O
        - P2 (S2 V2) , V Vb M O / S2 Vb (V M) O , P2 V2 ~L2
        - ať jde Mia kamkoli, bere si s sebou několik tužek a skicář.
    covering-every-case.5:
      say: L2 ať=no-matter@no-matter-with(ať) | V2b [ si=REFLEXIVE ] | V2 vyberete=choose+you | O2 kteroukoli=whichever trasu=itinerary , | V strávíte=spend-time+FUTURE+you | O dvě=two noci=night+PLURAL | P na=on poloostrově=peninsula .
      also:
        - L2 V2b V2 O2 , (V O P) / (V O P) , L2 V2b V2 O2
        - O2 V2b V2 , V (O P) ~L2
      not: kteroukoli > kterýkoli / kterákoli / kterékoli @word-agrees-with(kteroukoli,trasu)
    story.1:
      say: S Omar=omar | V slíbil=promise+PAST | R dceři=daughter+DATIVE , | L2 že=that-clause | P2 na=on>at její=her oslavě=party | V2 zahraje=play-music:zahrát+FUTURE+he | O2 na=on kytaru=guitar , | L3 ať=no-matter | V3b se=REFLEXIVE | V3@verb-after-clitics stane=happen | S3 cokoli=whatever .
      clauses: 2=O 3=under-2
    story.2:
      say: T toho=that dne=day | V nemohl=not+can+PAST+he | O kytaru=guitar | Vc najít=find , | L2 ať=no-matter | V2 hledal=search+PAST+he | M2 sebevíc=how+much:sebevíc>hard-adv .
    story.3:
      say: L2 ať=no-matter>whether | O2@topic-first nástroj=instrument | V2 máš=have+you , | X2@repeat-left-out nebo=or ne=not , | S deset=ten dětí=child+GENITIVE | V očekává=expect | O koncert=concert .
    story.4:
      say: V rozdal=hand-out+PAST+he | O hrnce=pot+PLURAL a=and vařečky=spoon:vařečka+wooden | L2 a=and | S2 spontánní=spontaneous koncert=concert | V2 měl=have+PAST>be | O2 fenomenální=phenomenal úspěch=success .
      clauses: 2=main
    story.5:
      say: S to=that:to | V je=be | C to=that:to>thing nejlepší=good+SUPERLATIVE , | S2 co=RELATIVE | T2 kdy=ever:kdy | P2 z=from>out tvých=your hrnců=pot+PLURAL | V2 vzešlo=come:vzejít+PAST .
      clauses: 2=in-C
  questions:
    - Jaký měl Omar problém? | Ztratil kytaru. | Poranil si ruku. | Zapomněl písničky.
    - Co děti dělaly s hrnci? | Hrály na ně. | Vařily v nich polévku. | Stavěly z nich věž.

hindsight:
  title: Ohlédnutí
  patterns:
    another-present:
      name: Jak by jiná minulost změnila dnešek
      shape: kdybych byl V+l O , V+l bych teď C
      notes: mixed-condition unreal-past-with(kdybych_byl) unreal-result-with(by)
    deducing-the-past:
      name: Usuzujeme, co se stalo
      shape:
        - S musel V+t O
        - S nemohl V+t
        - S možná V+l O
      notes: past-deduction-with(musel) possibility-with(možná) verb-form-after(musel,INFINITIVE)
      forms:
        - snědl → musel sníst
        - nepropadl → nemohl propadnout
  sentences:
    another-present.1:
      say: L2 kdybych=if:kdyby+i@mixed-condition | V2b [ si=REFLEXIVE ] | T2 včera_večer=last-night | V2 nabil=charge-battery | O2 telefon=phone , | V nebyli=not+be | Vb bychom=CONDITIONAL+we | T teď=now | C ztracení=lost .
      also: L2 V2b (T2 V2 O2) , (V Vb T / T Vb V) C / (V Vb T / T Vb V) C , L2 V2b (T2 V2 O2)
      not: nebyli bychom > nejsme / nebyli jsme @unreal-result-with(bychom) / bychom nebyli @clitic-second
    another-present.2:
      say: L2 kdyby=if:kdyby@mixed-condition | V2b sis=REFLEXIVE+you@person-ending-on(si) | V2@verb-after-clitics vzala=take>wear | O2 lepší=good+COMPARATIVE boty=shoe+PLURAL , | V neměla=not+have | Vb bys=CONDITIONAL+you | T teď=now | O puchýře=blister+PLURAL .
      also: L2 V2b V2 O2 , T Vb (V O) / (V Vb T O / T Vb (V O)) , L2 V2b V2 O2
      not: neměla bys > neměla jsi @unreal-result-with(bys) / bys neměla @clitic-second / nemít bys @form-needed(PARTICIPLE)
    another-present.3:
      say: T dnes=today | Vb by=CONDITIONAL+he | V@verb-after-clitics byl=be | C tesařem=carpenter+INSTRUMENTAL , | L2 kdyby=if:kdyby+he@mixed-condition | V2 [ byl=AUXILIARY+PAST ] dokončil=finish | O2 učení=apprenticeship .
      also: (V Vb T / T Vb V) C , L2 (V2 O2) / L2 (V2 O2) , (V Vb T / T Vb V) C
    another-present.4:
      say: L2 kdyby=if:kdyby+they@mixed-condition | V2 [ byli=AUXILIARY+PAST ] nepromrhali=not+squander | O2 [ své=their:svůj ] dědictví=inheritance , | V vlastnili=own-verb | Vb by=CONDITIONAL+they | O [ ten=that ] sad=orchard | T@focus-last dodnes=still:dodnes .
      also: L2 (V2 O2) , (V Vb (O T) / T Vb (V O) / O Vb (T V)) / (V Vb (O T) / T Vb (V O) / O Vb (T V)) , L2 (V2 O2)
      not: vlastnili by > by vlastnili @clitic-second / vlastní by / vlastnit by @form-needed(PARTICIPLE)
    another-present.5:
      say: V byla=be | Vb by=CONDITIONAL | T dnes=today | S Sára=sara | C lékařkou=doctor:lékařka+INSTRUMENTAL , | L2 kdyby=if:kdyby@mixed-condition | S2 její=her rodiče=parent+PLURAL | O2 tolik=so-degree+much:tolik | V2 neobětovali=not+sacrifice-verb ?
      also:
        - V Vb (T S) C , L2 S2 (O2 V2) / L2 S2 (O2 V2) , V Vb (T S) C
        - S Vb (T V) C , L2 S2 (O2 V2)
    deducing-the-past.1:
      say: S někdo=someone | V musel=must-deduction+PAST@past-deduction-with(musel) | Vc sníst=eat:sníst | O [ ten=that ] dort=cake , | L2 protože=because | P2 všude=everywhere | V2 jsou=be>exist | S2@new-subject-last drobky=crumb+PLURAL .
      also: (S (V (O Vc) / O V Vc) / O (S V) Vc) , L2 ((P2 V2) S2 / S2 V2 P2) / L2 (P2 V2) S2 , (S V) (O Vc)
      not: musel sníst > musel snědl / musí mít snědl @verb-form-after(musel,INFINITIVE) / museli sníst @verb-agrees
    deducing-the-past.2:
      say: S [ tvůj=your ] pas=passport | V nemohl=not+can+PAST@past-deduction-with(nemohl) | Vc propadnout=expire , | L2 protože=because | V2b sis=AUXILIARY+you+REFLEXIVE@contraction(jsi,si) | O2 ho=it:on | V2@verb-after-clitics obnovil=renew+PAST | T2 teprve=only:teprve loni=last-previous+year .
      also: S (V Vc) , L2 V2b O2 (V2 T2) / L2 V2b O2 (V2 T2) , (S V) Vc
      not: nemohl propadnout > nemohl propadl / nemůže mít propadl @verb-form-after(nemohl,INFINITIVE) / nemohla propadnout @verb-agrees-gender
    deducing-the-past.3:
      say: X možná=perhaps>may@possibility-with(možná) | Vb jsem=AUXILIARY+i | O@topic-before-comment [ tu=that ] účtenku=receipt | V@focus-last [ někam=misplace+PART ] založil=misplace+PAST , | L2 když=when-link>while | V2b jsem=AUXILIARY+i | V2@verb-after-clitics uklízel=tidy-verb+PAST | O2 kancelář=office .
      also: (X Vb V O / O Vb X V) , L2 V2b V2 O2 / L2 V2b V2 O2 , (X Vb (V O) / O Vb X V)
    deducing-the-past.4:
      say: S radiátory=radiator+PLURAL | V jsou=be | C studené=cold , | L2 takže=so | V2b se=REFLEXIVE | S2 topení=heating | V2 muselo=must-deduction+PAST@past-deduction-with(muselo) | T2 během=during noci=night | V2c vypnout=stop:vypnout_se .
      clauses: 2=main
      also: S V C , L2 ((V2b S2) (V2 (T2 V2c) / T2 V2 V2c) / (V2b T2) V2 (S2 V2c) / V2b V2 (T2 S2 V2c))
      not: muselo > musel / musela / museli @noun-gender(topení,NEUTER)
    deducing-the-past.5:
      say: S horolezci=mountaineer+PLURAL | Vb se=REFLEXIVE | X možná=perhaps>may@possibility-with(možná) | V otočili=turn-back+PAST | M kvůli=because-of obtížnému=difficult:obtížný terénu=terrain .
      also: S Vb (X V M) / X Vb S (V M) / M Vb (S X) V
    story.1:
      say: S Mia=mia | V našla=find+PAST | P u=at dveří=door svého=her:svůj ateliéru=studio | O kytici=bouquet fialek=violet+GENITIVE , | L2 ale=but | V2 nebyl=not+be+PAST>not+exist | P2 u=at ní=she>it | S2@new-subject-last žádný=none vzkaz=note .
      clauses: 2=main
    story.2:
      say: X@comment-first určitě=must-deduction:určitě | R ti=you+DATIVE>for+you | O je=they | P tu=here:tu | V nechal=leave-behind+PAST | S@new-subject-last nějaký=some plachý=timid ctitel=admirer | L2 a=and | V2 utekl=run-away+PAST .
      clauses: 2=main
    story.3:
      say: L2 kdybych=if:kdyby+i | V2 přišla=come | P2 do=to práce=work-noun | T2 včas=on-time , | V věděla=know | Vb bych=CONDITIONAL+i , | C3 kdo=who | S3 to=it | V3 je=be .
      clauses: 3=O
    story.4:
      say: V spekulovaly=speculate+PAST+they | T celý=whole>all den=day , | L2 dokud=until | P2 dovnitř=inside-adv:dovnitř>rush-in | V2 nevtrhl=not+rush-in+PAST>rush-in | S2@new-subject-last Omar=omar , | S3 který=RELATIVE | V3 hledal=look-for+PAST | O3 svůj=his:svůj dárek=gift pro=for Sáru=sara .
      clauses: 3=in-S2
    story.5:
      say: V musel=must-deduction+PAST | Vb jsem=AUXILIARY+i | P tady=here | O ty=that květiny=flower+PLURAL | Vc nechat=leave-behind , | L2 když=when-link>while | V2b jsem=AUXILIARY+i si=REFLEXIVE | V2@verb-after-clitics zavazoval=tie+PAST | O2 tkaničku=shoelace !
  questions:
    - Pro koho byly květiny doopravdy? | Pro Sáru. | Pro Miu. | Pro Ninu.
    - Proč Omar květiny nejspíš odložil? | Aby si zavázal tkaničku. | Aby zvedl telefon. | Aby našel klíče.

saying-it-briefly:
  title: Stručně řečeno
  patterns:
    act-after-act:
      name: Jak stručně navázat děj na děj
      shape:
        - po V+ní O S V O
        - poté , co V+l O , V O
      notes: after-with(po) preposition-takes-case(po,LOCATIVE) action-as-noun-with(-ní)
      forms:
        - prostudovat smlouvu → po prostudování smlouvy
        - nasbírat vzorky → po nasbírání vzorků
    accompanying-circumstance:
      name: Co se děje zároveň
      shape:
        - S V P s M
        - S V P a V přitom O
      notes: accompanying-with(s) accompanying-with(přitom) preposition-takes-case(s,INSTRUMENTAL)
      forms:
        - lístek v ruce → s lístkem v ruce
        - bušící srdce → s bušícím srdcem
  sentences:
    act-after-act.1:
      say: T po=after@after-with(po) prostudování=scrutinize+VERBAL_NOUN každé=every stránky=page+GENITIVE | S paní_Nováková=ms-novak | O@topic-before-comment smlouvu=contract | Tb konečně=finally | V podepsala=sign+PAST .
      also: T (S O Tb) V / T S Tb V O / T (Tb V S O / V S Tb O) / S (T O) Tb V / S T Tb V O / S (O Tb V / Tb V O) T
      not: prostudování > prostudovat / prostudovala / prostudovaná @action-as-noun-with(prostudování)
    act-after-act.2:
      say: L2 jelikož=because:jelikož@reason-with(jelikož) | V2b jsem=AUXILIARY+i | V2@verb-after-clitics vyrostla=grow-up+PAST@perfective-for-whole | P2 v=in Kanadě=canada , | V jsem=be+i | C zvyklá=accustomed | M na=to:na dlouhé=long studené=cold zimy=winter+PLURAL .
      also:
        - L2 V2b (V2 P2) , (V (C M) / M V C) / (V (C M) / M V C) , L2 V2b V2 P2
        - jelikož jsem vyrostla v Kanadě, jsem zvyklá na studené dlouhé zimy.
    act-after-act.3:
      say: T po=after@after-with(po) rekonstrukci=restoration>renovate kuchyně=kitchen+GENITIVE | E nám=we+DATIVE | V@verb-before-new-subject nezbyly=not+remain:zbýt+PAST | S [ žádné=none ] peníze=money | M na=for:na nový=new nábytek=furniture .
      also: T E (M V S / V M S / M S V) / M E T (V S) / V E T S M / V E S M T
      not: rekonstrukci > rekonstrukce / rekonstrukcí @preposition-takes-case(po,LOCATIVE) / rekonstruovat @action-as-noun-with(rekonstrukce)
    act-after-act.4:
      say: T po=after@after-with(po) nasbírání=collect:nasbírat+VERBAL_NOUN dostatku=enough:dostatek vzorků=specimen+GENITIVE | Vb se=REFLEXIVE | S výzkumnice=researcher:výzkumnice+PLURAL | V vrátily=return+PAST | P do=to laboratoře=laboratory .
      also: T Vb V S P / S Vb (T V P) / P Vb S V T
      not: nasbírání > nasbírat / nasbíraly / nasbírané @action-as-noun-with(nasbírání)
    act-after-act.5:
      say: L2 poté=after:poté@after-with(poté) , co=when-link:co | V2 byl=be+PAST | T2 jednou=once | V2c podveden=cheat-swindle+PASSIVE , | V je=be | T teď=now | S Tom=tom | M vůči=toward:vůči neobvykle=unusually levným=cheap nabídkám=offer-noun+PLURAL | C obezřetný=wary .
      also:
        - L2 (V2 T2) V2c , (V (T S) / S V T / T V S) (M C) / L2 (V2 S) T2 V2c , (V T) (M C) / S V T (M C) , L2 V2 T2 V2c / S , L2 V2 T2 V2c , V T (M C)
        - L2 V2 T2 V2c , S T V (M C) / S T V (M C) , L2 V2 T2 V2c
    accompanying-circumstance.1:
      say: S Leo=leo | V běžel=run+PAST | P po=along:po nástupišti=platform | L2 a=and | P2 v=in [ jedné=one ] ruce=hand | X2 [ přitom=while:přitom@accompanying-with(přitom) ] | V2 svíral=clutch+PAST | O2 jízdenku=ticket:jízdenka .
      clauses: 2=main
      also: (S V P / P V S) L2 ((P2 X2) V2 O2 / (V2 X2) (P2 O2) / P2 V2 X2 O2 / O2 X2 V2 P2)
      not: svíral > svírat / svírání @verb-agrees / svírala @verb-agrees-gender
    accompanying-circumstance.2:
      say: V čekaly=wait+PAST+FEMININE | Vb jsme=AUXILIARY+we | O na=for:na poslední=last autobus=bus | M s=with@accompanying-with(s) prsty=finger+PLURAL ztuhlými=numb chladem=cold-noun+because-of .
      also:
        - M Vb V O / O Vb V M / V Vb M O
        - čekaly jsme na poslední autobus s prsty chladem ztuhlými.
        - čekaly jsme na poslední autobus s chladem ztuhlými prsty.
        - s chladem ztuhlými prsty jsme čekaly na poslední autobus.
      not: ztuhlými > ztuhlý / ztuhlých / ztuhlým @preposition-takes-case(s,INSTRUMENTAL)
    accompanying-circumstance.3:
      say: S dva=two postarší=elderly přátelé=friend+PLURAL | V seděli=sit+PAST | P na=on>in zahradě=garden | L2 a=and | V2 vzpomínali=reminisce+PAST@imperfective-for-ongoing | O2 na=on>about [ své=their:svůj ] mládí=youth .
      clauses: 2=main
      also: (P V S / S P V) L2 V2 O2
    accompanying-circumstance.4:
      say: V nemůžu=not+can+i | Vb se=REFLEXIVE | Vc soustředit=concentrate | O na=on práci=work-noun , | L2 když=when-link>with@accompanying-with(když) | E2 [ mi=i+DATIVE>my ] | P2 za=behind>outside-of oknem=window | V2 troubí=honk | S2@new-subject-last auta=car+PLURAL .
      also: (V Vb (Vc O) / O Vb V Vc) , L2 E2 (P2 V2 S2) / L2 E2 (P2 V2 S2) , V Vb (Vc O)
    accompanying-circumstance.5:
      say: S cestující=passenger+PLURAL | V vystupovali=leave:vystupovat+PAST | P z=from dusného=stuffy vlaku=train | L2 a=and | V2 reptali=grumble+PAST | X2 [ přitom=while:přitom@accompanying-with(přitom) ] | O2 na=on>about dlouhé=long zpoždění=delay .
      clauses: 2=main
      also: (S V P / P V S) L2 (X2 V2) O2
      not: reptali > reptat / reptání / reptal @verb-agrees
    story.1:
      say: L2 když=when-link | S2 Tom=tom | V2 zavřel=close+PAST | T2 na=for:na noc=night | O2 restauraci=restaurant , | V zaslechl=hear:zaslechnout+PAST , | L3 jak=as:jak | P3 mezi=among krabicemi=box+PLURAL | S3 něco=something | V3 šustí=rustle .
      clauses: 3=O
    story.2:
      say: V plížil=creep+PAST+he | Vb se=REFLEXIVE | P za=behind>toward tím=that zvukem=noise:zvuk | M s=with bušícím=pound-beat+PARTICIPLE srdcem=heart | Mb a=and s=with pánví=frying-pan v=in ruce=hand .
    story.3:
      say: M místo=instead-of zloděje=thief | V našel=find+PAST+he | O zatoulané=stray kotě=kitten , | S2 které=RELATIVE | V2 okusovalo=gnaw+PAST | O2 kousek=piece chleba=bread .
      clauses: 2=in-O
    story.4:
      say: L2 když=when-link | S2 malý=small host=guest | V2 snědl=eat:sníst+PAST | O2 Tomovu=tom+POSSESSIVE nejlepší=good+SUPERLATIVE rybu=fish , | V usnul=fall-asleep+PAST | P v=in jeho=his čepici=hat .
    story.5:
      say: S maličký=tiny labužník=gourmet | P tam=there | T teď=now | V večeří=dine | Tb každý=every den=day>evening | L2 a=and | T2 ještě=yet nikdy=never | V2 nezaplatil=not+pay+PAST | O2 účet=bill .
      clauses: 2=main
  questions:
    - Kdo ten zvuk vydával? | Kotě. | Zloděj. | Ježek.
    - Kde návštěvník usnul? | V Tomově čepici. | V krabici. | V pánvi.

reports:
  title: Úřední zprávy
  patterns:
    naming-an-action:
      name: Děj jako podstatné jméno
      shape:
        - V+ní … V O
        - S V O
      notes: action-as-noun-with(-ní) owner-after-thing form-needed(GENITIVE)
      forms:
        - přerušit dopravu → přerušení dopravy
        - kontrolovat vybavení → kontrola vybavení
        - rekonstruovat most → rekonstrukce mostu
    formal-links:
      name: Formální spojovací výrazy
      shape:
        - vzhledem k M V S C
        - z důvodu M V O
      notes: formal-link-with(vzhledem_k) preposition-takes-case(vzhledem_k,DATIVE) preposition-takes-case(z_důvodu,GENITIVE)
      forms:
        - vzhledem k výsledkům
        - z důvodu závady
        - ohledně faktury
        - v souladu s pravidly
        - z hlediska nákladů
  sentences:
    naming-an-action.1:
      say: S rekonstrukce=restoration@action-as-noun-with(rekonstrukce) starého=old mostu=bridge+GENITIVE | V potrvá=take-time+FUTURE | T nejméně=at-least dva=two roky=year+PLURAL .
      also: T V S
      not: starého mostu > starý most / starému mostu / starým mostem @form-needed(GENITIVE)
    naming-an-action.2:
      say: S demolice=demolition@action-as-noun-with(demolice) divadla=theater+GENITIVE | V vyvolala=provoke+PAST | O vlnu=wave stížností=complaint+GENITIVE [ od=from:od ] místních=local obyvatel=resident+GENITIVE .
      also: O V S
      not: divadla > divadlo / divadlu / divadle @form-needed(GENITIVE)
    naming-an-action.3:
      say: S pravidelná=regular kontrola=inspection@action-as-noun-with(kontrola) vybavení=equipment+GENITIVE | M podstatně=substantially | V snižuje=reduce:snižovat | O pravděpodobnost=likelihood nehody=accident+GENITIVE .
      also: S (M V O) / O M V S
    naming-an-action.4:
      say: S naše=our spolupráce=collaboration@action-as-noun-with(spolupráce) s=with univerzitou=university | V vedla=lead-to+PAST | O k=to:k objevu=discovery nového=new druhu=species+GENITIVE .
      also: O V S
      not: objevu > objevit @action-as-noun-with(objev) / objev / objevem @preposition-takes-case(k,DATIVE)
    naming-an-action.5:
      say: S přerušení=suspension@action-as-noun-with(přerušení) trajektové=ferry:trajektový dopravy=service-transport+GENITIVE | M zcela=completely:zcela | V odřízlo=cut:odříznout+PAST>leave-in-state+isolated | O několik=a-few vesnic=village+GENITIVE | P [ od=from:od světa=world>isolated ] .
      also: S (M V P O / O M V P / V O M P / V M O P)
    formal-links.1:
      say: M vzhledem=in-view-of@formal-link-with(vzhledem_k) k=in-view-of+PART poškození=damage konstrukce=building:konstrukce>structural | V zůstane=remain+FUTURE | S knihovna=library | C zavřená=closed | T na_neurčito=indefinitely .
      also: M (V S) (C T) / S V (M C T) / S M V (C T)
      not: vzhledem k > vzhledem na / vzhledem z / vzhledem @fixed-expression(vzhledem_k)
    formal-links.2:
      say: V píšu=write+i | R [ vám=you:vy+DATIVE ] | M ohledně=with-regard-to@formal-link-with(ohledně) faktury=invoice+GENITIVE , | O2 kterou=RELATIVE | V2b jste=AUXILIARY+you | V2@verb-after-clitics poslal=send+PAST | T2 minulý=last-previous týden=week .
      clauses: 2=in-M
      also: V R M , O2 V2b T2 V2
      not: faktury > faktura / fakturu / faktuře @preposition-takes-case(ohledně,GENITIVE)
    formal-links.3:
      say: M z_důvodu=owing-to@formal-link-with(z_důvodu) technické=technical závady=malfunction+GENITIVE | Vb jsme=AUXILIARY+we | V@verb-after-clitics museli=must+PAST | O váš=your:váš termín=appointment | Vc odložit=postpone .
      also: M Vb V Vc O / V Vb (O Vc M) / O Vb (V (Vc M) / M V Vc) / M Vb O V Vc
    formal-links.4:
      say: M v_souladu_s=in-accordance-with@formal-link-with(v_souladu_s) novými=new pravidly=rule+INSTRUMENTAL | V musí=must | S všichni=all uchazeči=applicant+PLURAL | Vc splňovat=meet-satisfy | O stejná=same kritéria=criterion+PLURAL .
      also: M S V Vc O / S (V M) Vc O / S V Vc O M
      not: novými pravidly > nová pravidla / nových pravidel / novým pravidlům @preposition-takes-case(s,INSTRUMENTAL)
    formal-links.5:
      say: M z_hlediska=in-terms-of@formal-link-with(z_hlediska) nákladů=cost-noun+GENITIVE | V je=be | S rozdíl=difference mezi=between oběma=both>two variantami=option+PLURAL | C zanedbatelný=negligible .
      also:
        - S V (M C) / M S V C
        - z hlediska nákladů je mezi oběma variantami zanedbatelný rozdíl.
    story.1:
      say: S Ninina=nina+POSSESSIVE zpráva=report | V ukázala=show+PAST , | L2 že=that-clause | S2 odstraňování=removal divoké=wild vegetace=vegetation | V2 škodí=harm-verb>be+detrimental | O2 městským=town:městský včelám=bee+PLURAL+DATIVE .
      clauses: 2=O
    story.2:
      say: M vzhledem_k=in-view-of těmto=this výsledkům=result+PLURAL | V doporučuji=recommend+i | Vc založit=create:založit | O louku=meadow , | P2 kde=where-link>where | V2b se=REFLEXIVE | V2@verb-after-clitics bude=FUTURE | V2c dařit=flourish:dařit_se | E2 lučním_květinám=wildflower+PLURAL+DATIVE .
      clauses: 2=in-O
    story.3:
      say: M z_důvodu=owing-to finančních=financial omezení=constraint | V mohlo=can+PAST | S město=town | Vc nabídnout=offer | O jen=only cenu=prize za=for:za zahradu=garden s=with největším=big+SUPERLATIVE>most počtem=amount:počet včel=bee+GENITIVE .
    story.4:
      say: T po=after systematické=methodical prohlídce=inspection:prohlídka čtyřiceti=forty zahrad=garden | V oznámili=announce+PAST | S porotci=judge-contest+PLURAL | O své=their:svůj rozhodnutí=decision .
    story.5:
      say: C@topic-first vítězem=winner+INSTRUMENTAL | Vb se=REFLEXIVE | V@verb-before-new-subject stal=become+PAST>be | S@new-subject-last Omar=omar , | S2 který=RELATIVE | T2 od=since dubna=april | X2 prostě=simply | V2 zapomínal=forget:zapomínat+PAST | V2c sekat=cut:sekat | O2 trávu=grass .
      clauses: 2=in-S
  questions:
    - Proč město louku nezaložilo? | Nemělo peníze. | Nemělo pozemek. | Nevěřilo zprávě.
    - Proč Omar vyhrál? | Nesekal trávu. | Zasadil růže. | Koupil včely.

careful-claims:
  title: Opatrná tvrzení
  patterns:
    tendencies-and-appearances:
      name: Sklony a zdání
      shape:
        - S má sklon V+t O
        - zdá se , že S V O
      notes: tendency-with(mít_sklon) tendency-with(obvykle) seeming-with(zdá_se)
    partial-denial:
      name: Popíráme jen část tvrzení
      shape:
        - S není nutně C
        - ne každý S V
        - ne že by V+l C
      notes: partial-denial-with(ne_vždy) partial-denial-with(ne_že_by)
      forms:
        - není nutně
        - není zcela
        - není vždy
        - ne všechno
  sentences:
    tendencies-and-appearances.1:
      say: S lidé=people se=with sedavým=sedentary zaměstnáním=job:zaměstnání | V mají_sklon=tend@tendency-with(mít_sklon) | Vc trpět=suffer | O bolestmi=pain+INSTRUMENTAL zad=back-body a=and únavou=fatigue+INSTRUMENTAL .
      also:
        - O V Vc S
        - lidé se sedavým zaměstnáním mají sklon trpět únavou a bolestmi zad.
      not: trpět > trpí / trpěli / trpící @verb-form-after(mají_sklon,INFINITIVE)
    tendencies-and-appearances.2:
      say: V zdá=seem@seeming-with(zdá_se) | Vb se=REFLEXIVE , | L2 že=that-clause | S2 nový=new lék=medicine | V2 zmírňuje=alleviate | O2 bolest=pain , | L3 aniž=without:aniž | V3b by=CONDITIONAL | V3@verb-after-clitics způsoboval=cause:způsobovat | O3 vážné=serious vedlejší_účinky=side-effect+PLURAL .
      clauses: 2=S 3=under-2
      also:
        - V Vb , L2 S2 O2 V2 , L3 V3b V3 O3
        - S2 , V Vb , (V2 O2) , L3 V3b V3 O3 ~L2
      not: zdá se > se zdá @clitic-second / zdá @reflexive-verb(se) / zdají se @verb-agrees
    tendencies-and-appearances.3:
      say: V mám_sklon=tend+i@tendency-with(mít_sklon) | Vc důvěřovat=trust | O [ své=my:svůj ] intuici=intuition+DATIVE , | L2 když=when-link | V2b se=REFLEXIVE | V2@verb-after-clitics musím=must+i | M2 rychle=quickly | V2c rozhodnout=decide .
      also: V Vc O , L2 V2b V2 V2c M2 / L2 V2b V2 (M2 V2c) , V Vc O
      not: důvěřovat > důvěřuji / důvěřovala / důvěřuje @verb-form-after(mám_sklon,INFINITIVE)
    tendencies-and-appearances.4:
      say: S tento=this obraz=painting | X zřejmě=probably:zřejmě>seem@seeming-with(zřejmě) | V zobrazuje=portray | O rodinu=family rolníků=peasant+GENITIVE | V2@relative-after-noun vracející=return:vracet_se+PARTICIPLE | V2b se=REFLEXIVE | P2 z=from polí=field+PLURAL .
      clauses: 2=in-O
      also: (S V X / X S V) O V2 V2b P2
    tendencies-and-appearances.5:
      say: S studenti=student+PLURAL | Vb se=REFLEXIVE | M spíš=more+likely:spíš@tendency-with(spíš) | V zasní=daydream , | L2 když=when-link | V2 jsou=be | S2 hodiny=lesson+PLURAL | C2 dlouhé=long a=and jednotvárné=monotonous .
      also:
        - S Vb (M V) , L2 (V2 S2) C2 / L2 (V2 S2) C2 , (S Vb (M V) / M Vb S V)
        - studenti se spíš zasní, když jsou hodiny jednotvárné a dlouhé.
    partial-denial.1:
      say: S drahé=expensive materiály=material+PLURAL | V nejsou=not+be | X nutně=necessarily@partial-denial-with(nejsou_nutně) | C odolnější=durable+COMPARATIVE | M než=than [ ty=that ] levné=cheap .
      also: S X V C M
      not: nejsou nutně > nejsou nutný / nejsou nutná @form-needed(ADVERBIAL) / není nutně @verb-agrees
    partial-denial.2:
      say: X@negation-first ne=not@partial-denial-with(ne_že_by) | L2 že=that-clause | V2b bych=CONDITIONAL+i | V2@verb-after-clitics byla=be | C2 cynická=cynical , | X3 jen=only>simply | V3 potřebuji=need+i | O3 věrohodné=credible důkazy=evidence .
      clauses: 3=main
      also: X L2 V2b V2 C2 , V3 X3 O3
      not: ne že bych byla > ne že byla bych @clitic-second / ne že bych být @verb-form-after(bych,PARTICIPLE) / ne co bych byla @fixed-expression(ne_že_by)
    partial-denial.3:
      say: S ne=not@partial-denial-with(ne_všechno) všechno=everything , | O2 co=RELATIVE | V2 může=can | S2 firma=company | M2 legálně=legally | V2c dělat=do , | V je=be | C etické=ethical .
      clauses: 2=in-S
      also: S , O2 ((V2 S2) (M2 V2c) / S2 M2 V2 V2c) , V C
    partial-denial.4:
      say: V nejsme=not+be+we | M zcela=entirely@partial-denial-with(nejsme_zcela) | C přesvědčeni=convinced , | L2 že=that-clause | S2 výhody=advantage+PLURAL | V2 převažují=outweigh | O2 nad=over nevýhodami=drawback+PLURAL .
      clauses: 2=O
      also: (V M C / M C V) , L2 S2 (V2 O2)
    partial-denial.5:
      say: S nejerudovanější=knowledgeable+SUPERLATIVE odborníci=expert+PLURAL | V nejsou=not+be | T@frequency-after-verb vždy=always:vždy@partial-denial-with(nejsou_vždy) | C nejlepšími=good+SUPERLATIVE učiteli=teacher+INSTRUMENTAL .
      also: C V T S / S T V C
      not: nejsou > není / nejsem / nebýt @verb-agrees
    story.1:
      say: S Leo=leo | M s=with obavami=fear:obava>apprehensive | V požádal=ask-request+PAST | O Sáru=sara | Ob o=for:o upřímný=candid názor=opinion na=on první=first kapitolu=chapter svého=his:svůj románu=novel .
    story.2:
      say: X@negation-first ne=not | L2 že=that-clause | V2b by=CONDITIONAL | S2 ta=that kapitola=chapter | V2 byla=be | C2 špatná=bad , | L3 ale=but | S3 tvoje=your hrdinka=heroine | V3 bývá=be:bývat+HABITUAL>tend+be@tendency-with(bývá) | C3 hrozně=terribly sarkastická=sarcastic .
      clauses: 3=main
    story.3:
      say: S to=that:to | V není=not+be | X nutně=necessarily | C vada=flaw , | L2 vždyť=because:vždyť | X2@adverb-before-verb taky=also:taky | T2 každý=every den=day | V2 zachraňuje=save+she | O2 životy=life+PLURAL .
      clauses: 2=main
    story.4:
      say: S Sára=sara | V četla=read+PAST | M dál=far+COMPARATIVE>continue | L2 a=and | V2 zjistila=discover:zjistit+PAST , | L3 že=that-clause | S3 hrdinka=heroine | V3 má=have | O3 zapomnětlivého=forgetful manžela=husband s=with kytarou=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: T po_zralé_úvaze=on-reflection | Vb se=REFLEXIVE | E mi=i+DATIVE | V@verb-after-clitics zdá=seem , | L2 že=that-clause | V2 je=be | S2@clitic-second to=it>she | C2 velmi=very vnímavá=perceptive žena=woman s=with nesmírnou=immense trpělivostí=patience .
      clauses: 2=S
  questions:
    - Co Sára zpočátku kritizuje? | Hrdinčin sarkasmus. | Pomalý děj. | Dlouhé popisy.
    - Proč Sára změní názor? | Pozná v hrdince sebe. | Leo kapitolu přepíše. | Omar knihu pochválí.

negotiating:
  title: Vyjednávání
  patterns:
    setting-terms:
      name: Stanovujeme podmínky dohody
      shape:
        - V O pod podmínkou , že V O
        - V O za předpokladu , že V O
      notes: provided-with(pod_podmínkou) provided-with(za_předpokladu) tense-matches-time
    taking-precautions:
      name: Jak se pojistit proti potížím
      shape:
        - V O pro případ , že by S V+l
        - V O , jinak V O
      notes: in-case-with(pro_případ) otherwise-with(jinak)
      forms: chtějí → pro případ, že by chtěli
  sentences:
    setting-terms.1:
      say: O@topic-first smlouvu=contract | V podepíšeme=sign+FUTURE+we | M pod_podmínkou=on-condition-that@provided-with(pod_podmínkou) , | L2 že=that-clause | V2 opravíte=repair+FUTURE+you | O2 potrubí=plumbing .
      also: (O V) M , L2 (V2 O2) / M , L2 (V2 O2) , (O V)
      not: že opravíte > co opravíte @fixed-pair(pod_podmínkou,že) / že budete opravit @future-with(opravíte) / že opravit @verb-agrees
    setting-terms.2:
      say: V vyměním=swap+FUTURE+i | Vb [ si=REFLEXIVE ] | M s=with tebou=you | O směnu=shift | Mb za_předpokladu=provided-that@provided-with(za_předpokladu) , | L2 že=that-clause | O2 to=it | T2 předem=beforehand | V2 řekneš=tell+FUTURE+you | R2 vedoucí=manager+DATIVE .
      also: (V Vb (M O) / O Vb M V) Mb , L2 O2 (T2 V2 R2) / Mb , L2 O2 (T2 V2 R2) , (Vb M (V O) / V Vb M O)
    setting-terms.3:
      say: S návštěvníci=visitor+PLURAL | V smějí=may-allowed | Vc vstoupit=enter | P do=into laboratoře=laboratory | M pod_podmínkou=on-condition-that@provided-with(pod_podmínkou) , | L2 že=that-clause | V2 dodrží=comply+they | O2 bezpečnostní=safety:bezpečnostní pravidla=rule+PLURAL .
      also: (S V P Vc / P (V S) Vc) M , L2 V2 O2 / M , L2 V2 O2 , (V S) (Vc P)
      not: že > co / který / jak @fixed-pair(pod_podmínkou,že)
    setting-terms.4:
      say: V odkázala=bequeath+PAST+she | O [ svůj=her:svůj ] dům=house | R městu=town+DATIVE | M pod_podmínkou=on-condition-that@provided-with(pod_podmínkou) , | L2 že=that-clause | V2b se=REFLEXIVE | V2@verb-after-clitics stane=become+FUTURE+it | C2 knihovnou=library+INSTRUMENTAL .
      also: (V R O / O (V R) / R V O) M , L2 V2b V2 C2 / M , L2 V2b V2 C2 , V (O R)
    setting-terms.5:
      say: S banka=bank | V bude=FUTURE | O projekt=project | Vc financovat=finance-verb | M za_předpokladu=provided-that@provided-with(za_předpokladu) , | L2 že=that-clause | O2@pronoun-early na=on něj=it:on | V2 bude=FUTURE | V2c dohlížet=oversee | S2@new-subject-last zkušený=experienced inženýr=engineer .
      also: (S V (O Vc) / S O V Vc / O V S Vc) M , L2 (O2 V2 (V2c S2) / S2 (O2 V2) V2c) / M , L2 O2 V2 V2c S2 , (V S) (O Vc)
      not: že > co / který / jak @fixed-pair(za_předpokladu,že)
    taking-precautions.1:
      say: V nechte=keep+IMPERATIVE | Vb si=REFLEXIVE | O kopii=copy dohody=agreement+GENITIVE | M pro_případ=in-case@in-case-with(pro_případ) , | L2 že=that-clause | V2b by=CONDITIONAL si=REFLEXIVE | O2 to=it>change-mind | S2 dodavatel=contractor | V2 rozmyslel=change-mind .
      also: O Vb V M , L2 V2b O2 S2 V2 / M , L2 V2b O2 S2 V2 , (Vb V) O
      not: by si to > si by to / to by si / by to si @clitic-cluster
    taking-precautions.2:
      say: V musíme=must+we | O rezervaci=booking | Vc potvrdit=confirm | T dnes=today , | L2 jinak=otherwise@otherwise-with(jinak) | V2 přijdeme=forfeit+FUTURE+we | O2 o=forfeit+PART zálohu=deposit .
      clauses: 2=main
      also: (V (O Vc T) / O V (Vc T) / T V (O Vc)) , L2 (V2 O2)
      not: jinak > jiný / jinde / jinam @otherwise-with(jinak)
    taking-precautions.3:
      say: V přinesla=bring+PAST | Vb jsem=AUXILIARY+i | O několik=a-few vzorků=sample+GENITIVE | M pro_případ=in-case@in-case-with(pro_případ) , | L2 že=that-clause | V2b by=CONDITIONAL | S2 klienti=client+PLURAL | V2 chtěli=want | V2c porovnat=compare | O2 barvy=color+PLURAL .
      also: (V Vb O / O Vb V) M , L2 V2b (S2 V2) (V2c O2) / M , L2 V2b (S2 V2) (V2c O2) , (Vb V) O
      not: chtěli > chtějí / chtít @verb-form-after(by,PARTICIPLE) / chtěl @verb-agrees
    taking-precautions.4:
      say: P na=on>at tomhle=this:tenhle trhu=market | V musíš=must+you | Vc smlouvat=haggle , | L2 jinak=otherwise@otherwise-with(jinak) | V2 zaplatíš=pay+FUTURE+you | M2 dvakrát=twice tolik=as+much:tolik .
      clauses: 2=main
      also: V (P Vc) , L2 V2 M2
    taking-precautions.5:
      say: V formulujte=formulate+IMPERATIVE | X [ prosím=please ] | O [ své=your:svůj ] požadavky=requirement+PLURAL | M jasně=clearly:jasně , | L2 jinak=otherwise@otherwise-with(jinak) | V2 budou=FUTURE | T2 od=from:od počátku=outset | V2c vznikat=arise:vznikat>exist | S2@new-subject-last nedorozumění=misunderstanding+PLURAL .
      clauses: 2=main
      also: ((V X / X , V) (O M) / O (X V) M) , L2 ((V2 T2) V2c S2 / V2 V2c (S2 T2))
    story.1:
      say: S Mia=mia | Vb si=REFLEXIVE | V chtěla=want+PAST | Vc pronajmout=rent-verb | O prázdnou=empty dílnu=workshop pana_Silvy=mr-silva , | L2 ale=but | V2 bála=fear-verb+PAST | V2b se=REFLEXIVE , | L3 že=that-clause | S3 cena=price | V3 bude=be+FUTURE | C3 neúnosná=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V připravila=prepare+PAST+she | Vb si=REFLEXIVE | O propracovaný=elaborate projev=speech | M pro_případ=in-case , | L2 že=that-clause | V2b by=CONDITIONAL+she | M2@manner-before-verb s=with ním=he | V2 musela=must | V2c smlouvat=haggle .
    story.3:
      say: V můžete=can+you>may-allowed+you | O ji=she>it | Vc používat=use | M zadarmo=for-free | Mb pod_podmínkou=on-condition-that , | L2 že=that-clause | M2@pronoun-early se=with mnou=i | V2 budete=FUTURE+you | T2 v=on:v neděli=sunday | V2c pít=drink | O2 čaj=tea .
    story.4:
      say: V musíte=must+you | R mi=i+DATIVE | Vc dovolit=let:dovolit | Vd nosit=bring:nosit | O dort=cake , | L2 jinak=otherwise | O2@topic-first vaši=your:váš nabídku=offer-noun | V2 nemůžu=not+can+i | V2c přijmout=accept .
      clauses: 2=main
    story.5:
      say: S jejich=their nedělní=sunday:nedělní čaj=tea | Vb se=REFLEXIVE | V stal=become+PAST | C jedinou=only-adj schůzkou=appointment:schůzka , | P2 na=for:na kterou=RELATIVE | S2 Mia=mia | T2 nikdy=never | V2 nepřišla=not+come+PAST>be | T2b pozdě=late-adv>late .
      clauses: 2=in-C
  questions:
    - Co chce pan Silva na oplátku? | Společnost o nedělích. | Pomoc na zahradě. | Malý nájem.
    - Na čem Mia trvá? | Že bude nosit dort. | Že vymaluje stěny. | Že podepíšou smlouvu.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Jedna událost hned po druhé
      shape:
        - sotva S V+l O , V+l S
        - sotva jsem V+l O , už S V+l
      notes: as-soon-as-with(sotva) perfective-for-whole clitic-second
    not-until-then:
      name: Až tehdy, a ne dřív
      shape:
        - teprve když S V , V O
        - teprve po T S V O
        - S V , teprve až V
      notes: only-after-with(teprve) word-for-this-sense(až,když)
      forms:
        - teprve když se rozplynula
        - teprve až se rozplyne
  sentences:
    instant-succession.1:
      say: L2 sotva=no-sooner@as-soon-as-with(sotva) | V2b jsme=AUXILIARY+we | V2@verb-after-clitics nasedli=climb:nasednout+PAST | P2 do=into kánoe=canoe , | V začala=begin+PAST+it | Vb se=REFLEXIVE | Vc potápět=sink-verb .
      also: L2 V2b P2 V2 , V Vb Vc / V Vb Vc , L2 V2b (V2 P2)
      not: sotva jsme nasedli > sotva nasedli jsme @clitic-second / sotva nasedneme @tense-matches-time / sotva jsme nasednout @form-needed(PAST)
    instant-succession.2:
      say: L2 sotva=no-sooner@as-soon-as-with(sotva) | S2 bouřka=storm | V2 dorazila=reach+PAST | P2 do=to města=town , | V začala=begin+PAST | S světla=light-lamp+PLURAL | Vc blikat=flicker .
      also: L2 (S2 V2 P2) , (V (S Vc) / S V Vc) / S V Vc , L2 (S2 V2 P2)
    instant-succession.3:
      say: L2 sotva=hardly@as-soon-as-with(sotva) | V2b jsem=AUXILIARY+i | V2@verb-after-clitics otevřel=open+PAST | O2 branku=gate , | V napadla=attack+PAST | O mě=i+ACCUSATIVE | S@new-subject-last zuřivá=ferocious husa=goose .
      also: L2 V2b (V2 O2) , (V O S / S O V) / (V O S / S O V) , L2 V2b V2 O2
      not: sotva jsem otevřel > sotva otevřel jsem @clitic-second / sotva otevřu @tense-matches-time / těžko jsem otevřít @as-soon-as-with(sotva)
    instant-succession.4:
      say: L2 sotva=no-sooner@as-soon-as-with(sotva) | O2@topic-first akcie=share-stock+PLURAL | V2 koupili=buy+PAST+they , | S [ jejich=their ] cena=price | Vb se=REFLEXIVE | V propadla=plummet+PAST .
      also: L2 (O2 V2) , (S Vb V / V Vb S) / S Vb V , L2 (O2 V2)
    instant-succession.5:
      say: L2 sotva=barely@as-soon-as-with(sotva) | S2 Tom=tom | V2 položil=put:položit+PAST | O2 rybu=fish | P2 na=on stůl=table , | V vrhla=pounce+PAST | Vb se=REFLEXIVE | O@pronoun-early na=on ni=she>it | S@new-subject-last kočka=cat .
      also: (L2 (S2 V2) (O2 P2) / L2 S2 O2 V2 P2 / S2 L2 V2 (O2 P2)) , (V Vb O S / S Vb (O V))
      not: položil > položí / bude pokládat @tense-matches-time / položila @verb-agrees-gender
    not-until-then.1:
      say: L2 teprve=only:teprve@only-after-with(teprve) když=when-link>after | V2b jsem=AUXILIARY+i | V2@verb-after-clitics zaplatil=pay+PAST , | V uvědomil=realize+PAST | Vb jsem=AUXILIARY+i si=REFLEXIVE , | C3 jak=how naivní=naive | V3b jsem=AUXILIARY+i | V3@verb-after-clitics byl=be+PAST .
      clauses: 3=O
      also:
        - V Vb , C3 V3b V3 , L2 V2b V2 / C3 V3b V3 , Vb V , L2 V2b V2
        - teprve když jsem zaplatil, uvědomil jsem si, jak jsem byl naivní.
      not: teprve když > teprve kdy @word-for-this-sense(když,kdy) / teprve po @word-for-this-sense(když,po) / ne dokud @only-after-with(teprve)
    not-until-then.2:
      say: L2 teprve=only:teprve>not+until@only-after-with(teprve) když=when-link | V2b se=REFLEXIVE | S2 mlha=fog | V2 rozplynula=clear-disperse+PAST , | V uviděli=see:uvidět+PAST | Vb jsme=AUXILIARY+we | O siluetu=silhouette hradu=castle+GENITIVE .
      also: L2 V2b V2 S2 , V Vb O / (O Vb V / V Vb O) , L2 V2b (S2 V2)
      not: teprve když > ne dokud / teprve dokud @only-after-with(teprve_když) / teprve kdy @word-for-this-sense(když,kdy)
    not-until-then.3:
      say: T@emphasis-first teprve=only:teprve@only-after-with(teprve) po=after dlouhém=long vyšetřování=investigation | S ředitel=director | V přiznal=admit+PAST , | L2 že=that-clause | V2 bral=take:brát+PAST | O2 úplatky=bribe+PLURAL .
      clauses: 2=O
      also: (T (V S) / S (T V)) , L2 (V2 O2) / S V , L2 V2 O2 , T / L2 V2 O2 , (V S) T
    not-until-then.4:
      say: S tato=this semena=seed+PLURAL | V vyklíčí=sprout+FUTURE , | L2 [ teprve=only:teprve>not@only-after-with(teprve) ] až=when-link:až>until | V2 bude=be+FUTURE | S2 půda=soil | C2 dost=enough teplá=warm .
      also: S V , L2 S2 V2 C2 / L2 (V2 S2) C2 , (S V)
    not-until-then.5:
      say: L2 teprve=only:teprve@only-after-with(teprve) až=when-link:až | V2 dorazíte=reach+FUTURE+you-plural | P2 na=to:na vrchol=summit , | V uvidíte=see:uvidět+FUTURE+you-plural | O celé=whole panorama=panorama .
      also:
        - (O V) , L2 V2 P2
        - až dorazíte na vrchol, teprve uvidíte celé panorama.
        - celé panorama uvidíte, až dorazíte na vrchol.
        - uvidíte celé panorama, až dorazíte na vrchol.
      not: dorazíte > budete dorazit @future-with(dorazíte) / jste dorazili @tense-matches-time / dorazíš @form-matches-listener
    story.1:
      say: L2 sotva=no-sooner | S2 Leo=leo | V2 došel=reach:dojít+PAST | P2 k=to:k mostu=bridge , | V uviděl=see:uvidět+PAST+he | P v=in řece=river | O malou=small ruku=hand .
    story.2:
      say: M instinktivně=instinctively | Vb se=REFLEXIVE | V@verb-after-clitics vrhl=plunge+PAST+he | P do=into ledové=icy vody=water | L2 a=and | M2 urputně=fiercely | V2 bojoval=fight+PAST | O2 s=with>against proudem=current-water .
      clauses: 2=main
    story.3:
      say: L2 teprve=only:teprve když=when-link>after | V2 doplaval=swim:doplavat+PAST+he | P2 zpátky=back , | V všiml=notice+PAST+he | Vb si=REFLEXIVE , | L3 že=that-clause | V3 zachránil=rescue+PAST+he | O3 velkou=large panenku=doll .
      clauses: 3=O
    story.4:
      say: S situace=situation | Vb se=REFLEXIVE | V zdála=seem+PAST | C směšná=ludicrous , | L2 dokud=until | P2@pronoun-early k=toward němu=he | M2 v=in slzách=tear+PLURAL | V2 nepřiběhla=not+run:přiběhnout+PAST>come+run | S2@new-subject-last Sářina=sara+POSSESSIVE malá=small dcera=daughter .
    story.5:
      say: V hledá=search+she | O tu=that panenku=doll | T celý=whole>all den=day , | L2 takže=so | T2 teď=now | V2 jsi=be+you | C2 její=her hrdina=hero .
      clauses: 2=main
  questions:
    - Co Leo vytáhl z řeky? | Panenku. | Dítě. | Psa.
    - Kdo měl ze záchrany největší radost? | Sářina dcera. | Tomova mladší sestra. | Miina šéfová.

likeness:
  title: Podobnost
  patterns:
    imagined-likeness:
      name: Přirovnání k něčemu myšlenému
      shape: S V , jako by V+l C
      notes: as-if-with(jako_by) person-ending-on(by) verb-form-after(jako_by,PARTICIPLE)
      forms: jako bych, jako bys, jako by, jako bychom, jako byste
    drawing-a-parallel:
      name: Hledáme obdobu
      shape: stejně jako S V O , V i S O
      notes: just-as-with(stejně_jako) parallel-halves
  sentences:
    imagined-likeness.1:
      say: V mluví=talk+he | M se=with svými=his:svůj kolegy=colleague+PLURAL , | L2 jako=as-if@as-if-with(jako_by) | V2b by=CONDITIONAL+they | V2@verb-after-clitics byli=be | C2 jeho=his podřízení=subordinate+PLURAL .
      also: M V , L2 V2b V2 C2
      not: by byli > by jsou / by být @verb-form-after(by,PARTICIPLE) / byli by @clitic-second
    imagined-likeness.2:
      say: M@manner-before-verb samolibě=smugly | Vb se=REFLEXIVE | V@verb-after-clitics usmála=smile+PAST+she , | L2 jako=as-if@as-if-with(jako_by) | V2b by=CONDITIONAL+she | V2@verb-after-clitics znala=know:znát | O2 odpověď=answer-noun | T2 od=from:od začátku=beginning .
      also: (M Vb V / V Vb M) , L2 V2b (V2 O2 T2)
    imagined-likeness.3:
      say: M proč=why | Vb se=REFLEXIVE | O@pronoun-before-verb na=on>at mě=i | V díváš=look+you , | L2 jako=as-if@as-if-with(jako_by) | V2b bych=CONDITIONAL+i | V2@verb-after-clitics řekl=say | O2 něco=something netaktního=insensitive ?
      also: M Vb (O V) , L2 V2b (V2 O2)
      not: bych řekl > bych řeknu / bych říct @verb-form-after(bych,PARTICIPLE) / řekl bych @clitic-second
    imagined-likeness.4:
      say: S stará=old pračka=washing-machine | V rachotí=rumble , | L2 jako=as-if@as-if-with(jako_by) | V2b by=CONDITIONAL | P2 kuchyní=kitchen+through | V2 projížděl=pass | S2@new-subject-last vlak=train .
      also: S V , L2 V2b (P2 V2 S2)
    imagined-likeness.5:
      say: V používáme=use+we | O vodu=water , | L2 jako=as-if@as-if-with(jako_by) | V2b by=CONDITIONAL | S2 zdroje=resource+PLURAL naší=our planety=planet+GENITIVE | V2 byly=be | C2 neomezené=limitless .
      also: (V O) , L2 V2b (S2 V2) C2
      not: byly > jsou / být / budou @verb-form-after(by,PARTICIPLE)
    drawing-a-parallel.1:
      say: L2 stejně_jako=just-as@just-as-with(stejně_jako) | S2 běžec=runner | V2 potřebuje=need | O2 výdrž=stamina , | V potřebuje=need | S [ i=also:i>thus ] spisovatel=writer | O trpělivost=patience .
      also:
        - L2 (S2 V2) O2 , (S V) O / S V O , L2 (S2 V2) O2
        - S V O L2 S2 O2 ~V2
      not: stejně_jako > stejně_než / stejný_jako / stejně_že @fixed-expression(stejně_jako)
    drawing-a-parallel.2:
      say: L2 stejně_jako=just-as@just-as-with(stejně_jako) | S2 píseň=song | V2 může=can | V2c vyvolat=evoke | O2 vzpomínky=memory-recollection+PLURAL , | V dokáže=can:dokázat | O to=it@stand-in-word(to) | S@focus-last i=also:i>thus známá=familiar vůně=smell-noun .
      also:
        - L2 ((S2 V2) (V2c O2) / O2 V2 V2c S2 / V2 O2 V2c S2) , (V O S / S O V)
        - L2 S2 V2 (S V2c O2) / S V2 (V2c O2) L2 S2 ~V ~O
        - L2 S2 V (S V2c O2) / S V (V2c O2) L2 S2 ~V2 ~O
        - L2 (S2 V) (V2c O2) , (V2 O S / S O V2)
    drawing-a-parallel.3:
      say: L2 stejně_jako=just-as@just-as-with(stejně_jako) | S2 paraziti=parasite+PLURAL | V2 oslabují=weaken | O2 strom=tree , | V oslabuje=weaken | S [ i=also:i>thus ] klam=deceit | O přátelství=friendship .
      also:
        - L2 (S2 V2) O2 , (S V) O / S V O , L2 (S2 V2) O2
        - S V O L2 S2 O2 ~V2
      not: stejně_jako > stejně_než / stejný_jako / stejně_že @fixed-expression(stejně_jako)
    drawing-a-parallel.4:
      say: L2 stejně_jako=just-as@just-as-with(stejně_jako) | V2b jsem=AUXILIARY se=REFLEXIVE | S2 [ já=i ] | V2 učila=learn:učit_se+PAST | M2 od=from:od své=my:svůj předchůdkyně=predecessor:předchůdkyně , | V budete=FUTURE | Vb se=REFLEXIVE | S vy=you:vy | Vc učit=learn:učit_se | M ode=from:od mě=i .
      also:
        - L2 V2b (S2 V2) M2 , (V Vb (S Vc) / S Vb V Vc) M / (V Vb S Vc / S Vb V Vc) M , L2 V2b (S2 V2) M2
        - L2 V2b (S2 V2) M2 , V Vb Vc M / V Vb (Vc M) , L2 V2b (S2 V2) M2 ~S
      not: jsem se já učila > se jsem já učila @clitic-cluster / jsem se já učil @form-matches-speaker / jsem se já učit @form-needed(PAST)
    drawing-a-parallel.5:
      say: S děti=child+PLURAL | V spoléhají=rely | O na=on útěchu=reassurance [ svých=their:svůj ] rodičů=parent+GENITIVE , | L2 stejně_jako=just-as@just-as-with(stejně_jako) | S2 rostliny=plant+PLURAL | V2 [ spoléhají=rely ] | O2 na=on světlo=light .
      also: L2 (S2 V) O2 , (S V2) O / S V O , L2 V2 S2 O2
    story.1:
      say: S Tomova=tom+POSSESSIVE nová=new učednice=apprentice:učednice | V zírala=stare+PAST | O na=on>at svou=her:svůj spálenou=burn+PARTICIPLE omáčku=sauce , | L2 jako=as-if | V2b by=CONDITIONAL | V2@verb-after-clitics nastal=happen:nastat>end-verb | S2@new-subject-last konec=end světa=world .
    story.2:
      say: L2 stejně_jako=just-as | V2b se=REFLEXIVE | S2 dítě=child | V2 učí=learn:učit_se | V2c chodit=walk:chodit | M2 díky=by:díky pádům=fall:pád+PLURAL , | V učí=learn:učit_se | Vb se=REFLEXIVE | S kuchař=cook-noun | M díky=through:díky chybám=mistake+PLURAL .
    story.3:
      say: V vytáhl=take-out+PAST+he | O úplně=completely černou=black pánev=frying-pan | L2 a=and | V2 držel=hold+PAST | O2 ji=she>it , | L3 jako=as-if | V3b by=CONDITIONAL | S3@clitic-second to=it | V3 byl=be | C3 vzácný=precious:vzácný drahokam=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@topic-first tuhle=this:tenhle | Vb jsem=AUXILIARY+i | V@verb-after-clitics spálil=burn+PAST | T svůj=my:svůj první=first den=day v=in kuchyni=kitchen>cook-noun | L2 a=and | S2 hasiči=firefighter+PLURAL | V2 museli=must+PAST | V2c přijet=come:přijet | T2 dvakrát=twice .
      clauses: 2=main
    story.5:
      say: V zasmála=laugh:zasmát_se+PAST+she | Vb se=REFLEXIVE , | V2 začala=begin+PAST | M2 znovu=again | L3 a=and | P3 nad=over sporákem=stove | T3 teď=now | V3@verb-before-new-subject visí=hang | S3@new-subject-last dvě=two černé=black pánve=frying-pan+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Proč byla učednice nešťastná? | Spálila omáčku. | Rozbila talíř. | Tom na ni křičel.
    - Kdo zničil tu starou pánev? | Tom. | Omar. | Nina.

degrees:
  title: Míra a stupeň
  patterns:
    even-less-likely:
      name: Vylučujeme něco ještě méně pravděpodobného
      shape: S ne+V ani O , natož O
      notes: let-alone-with(natož) negative-concord(ani) repeat-left-out
    correcting-an-impression:
      name: Opravujeme mylný dojem
      shape:
        - S zdaleka ne+V C , naopak V O
        - S není ani tak C , jako spíš C
      notes: far-from-with(zdaleka_ne) not-so-much-with(ani_tak)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X sotva=barely | V umí=can:umět | Vc uvařit=boil | O vejce=egg , | L2 natož=let-alone@let-alone-with(natož) | V2 [ připravit=prepare+INFINITIVE ] | O2 složitou=elaborate:složitý večeři=dinner .
      also: S V (X Vc) O , L2 V2 O2
      not: natož > nechat sám / nechť / načež @let-alone-with(natož)
    even-less-likely.2:
      say: V nemám=not+have+i | O čas=time | Vc přečíst=read:přečíst | Ob [ ani=even:ani ] synopsi=synopsis , | Oc natož=let-alone@let-alone-with(natož) celý=whole scénář=screenplay .
      also:
        - nemám čas ani přečíst synopsi, natož celý scénář.
        - nemám ani čas přečíst synopsi, natož celý scénář.
        - Ob V O Vc , Oc
    even-less-likely.3:
      say: V nemůžeme=not+can+we | Vb si=REFLEXIVE | Vc dovolit=afford | O [ ani=even:ani ] byt=apartment na=on předměstí=suburb>suburban , | Ob natož=let-alone@let-alone-with(natož) dům=house na=on nábřeží=waterfront .
      also: O Vb (V Vc) , Ob
      not: nemůžeme si > můžeme si @negative-concord(ani) / si nemůžeme @clitic-second / nemůžeme se @reflexive-verb(si)
    even-less-likely.4:
      say: S ani=even:ani@negative-concord(ani) profesionál=professional-noun | Vb by=CONDITIONAL | V nedokázal=not+can:dokázat | Vc pracovat=work | M s=with takovou=such přesností=precision , | Sb@long-phrase-last natož=let-alone@let-alone-with(natož) amatér=amateur .
      also: (S Vb (V M) Vc / M Vb V Vc S / M Vb S V Vc) , Sb / S , Sb , Vb V Vc M
      not: nedokázal > dokázal @negative-concord(ani) / nedokáže / nedokázat @verb-form-after(by,PARTICIPLE)
    even-less-likely.5:
      say: T nikdy=never | V neprojevil=not+show:projevit+PAST+he | O [ žádnou=none>any ] lítost=remorse , | L2 natož=let-alone@let-alone-with(natož_aby) aby=so-that>let-alone | V2b se=REFLEXIVE | V2@verb-after-clitics omluvil=apologize | M2 za=for:za své=his:svůj neomluvitelné=inexcusable chování=behavior .
      also: (T V O) , L2 V2b (V2 M2)
    correcting-an-impression.1:
      say: S vesničané=villager+PLURAL | X zdaleka=far-from@far-from-with(zdaleka_ne) | V nebyli=not+be+PAST | C nepřátelští=hostile , | L2 naopak=but-rather:naopak | O2 nás=we+ACCUSATIVE | V2@verb-after-clitics pozvali=invite+PAST | M2 ke=to:k společnému=together:společný>share jídlu=meal .
      clauses: 2=main
      also:
        - S (X V) C , (L2 O2 V2 / V2 O2 L2) M2
        - S (X V) C , V2 O2 M2 ~L2
      not: nebyli > byli @negative-concord(zdaleka) / ne byli @negative-in-verb / nebyl @verb-agrees
    correcting-an-impression.2:
      say: S hodnota=value tohoto=this prstenu=ring+GENITIVE | V není=not+be | C [ ani=even:ani@not-so-much-with(ani_tak) ] tak=so-degree finanční=financial , | Cb jako=as [ spíš=rather:spíš ] citová=sentimental:citový .
      not: jako > než / že / co @fixed-pair(tak,jako)
    correcting-an-impression.3:
      say: S tyto=this byrokratické=bureaucratic postupy=procedure+PLURAL | X zdaleka=far-from@far-from-with(zdaleka_ne) | V nešetří=not+save-economize | O čas=time , | L2 naopak=but-rather:naopak | E2 nám=we+DATIVE>our | M2 nesmírně=enormously | V2 komplikují=complicate | O2 práci=work-noun .
      clauses: 2=main
      also:
        - S (X-V O) , L2 E2 (M2-V2 O2)
        - S X V O , (M2 E2 V2 O2 / V2 E2 M2 O2 / O2 E2 M2 V2) ~L2
        - S X V O , (O2 E2 L2 M2 V2 / M2 E2 L2 V2 O2)
    correcting-an-impression.4:
      say: S její=her úspěch=success | V nepramení=not+come:pramenit | M [ ani=even:ani@not-so-much-with(ani_tak) ] tak=so-degree ze=from štěstí=luck , | Mb jako=as [ spíš=rather:spíš ] ze=from svědomité=conscientious práce=work-noun .
      not: jako > než / že / co @fixed-pair(tak,jako)
    correcting-an-impression.5:
      say: S vaše=your:váš kniha=book | X zdaleka=far-from@far-from-with(zdaleka_ne) | V není=not+be | C povrchní=superficial , | L2 [ naopak=but-rather:naopak ] | V2 nastoluje=raise-question | O2 hluboké=profound otázky=question+PLURAL o=about nespravedlnosti=injustice .
      clauses: 2=main
      also: S (X V) C , (L2 V2) O2
    story.1:
      say: T před=before svou=her:svůj první=first veřejnou=public přednáškou=lecture | Vb se=REFLEXIVE | S Nina=nina | V nedokázala=not+can:dokázat+PAST | Vc uvolnit=relax:uvolnit_se , | L2 natož=let-alone | V2 usnout=fall-asleep>sleep .
    story.2:
      say: V nebojím=not+fear-verb+i>not+afraid+i | Vb se=REFLEXIVE | O ani=even:ani tak=so-degree mluvení=speak+VERBAL_NOUN , | Ob jako=as spíš=rather:spíš otázek=question+GENITIVE toho=that výstředního=eccentric profesora=professor .
    story.3:
      say: X@comment-first k=to:k jejímu=her zděšení=dismay | Vb se=REFLEXIVE | S profesor=professor | T celou=whole>throughout přednášku=lecture | V mračil=frown+PAST | L2 a=and | T2 potom=then | V2 zvedl=raise:zvednout+PAST | O2 ruku=hand .
      clauses: 2=main
    story.4:
      say: O@topic-first její=her výzkum=research | X vůbec=far-from:vůbec_ne | V nekritizoval=not+criticize+PAST+he , | L2 naopak=but-rather:naopak | O2 ho=it:on | V2@verb-after-clitics označil=call-name:označit+PAST | C2 za=as:za podnětný=insightful | L3 a=and | V3 nabídl=offer+PAST | R3 jí=she+DATIVE | O3 spolupráci=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V mračil=frown+PAST+he | Vb se=REFLEXIVE | M jen=only proto=so:proto>because , | L2 že=that-clause>because | V2b si=REFLEXIVE | V2@verb-after-clitics nechal=leave-behind+PAST+he | O2 brýle=glasses | P2 ve=in vlaku=train .
  questions:
    - Co profesor nabídl? | Že bude s Ninou spolupracovat. | Že její přednášku vydá. | Že jí opraví chyby.
    - Proč se profesor mračil? | Neměl brýle. | Špatně slyšel. | Bolela ho hlava.
