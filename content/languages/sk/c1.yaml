emphasis:
  title: Dôraz
  patterns:
    singling-out:
      name: Vyzdvihnutie osoby alebo veci
      shape:
        - práve S V O
        - O V práve S
      notes: single-out-with(práve) emphasis-first focus-last
    leading-up:
      name: Príprava na to hlavné
      shape:
        - to , čo V , je C
        - jediné , čo V , je C
      notes: lead-up-with(čo) focus-last complement-case(NOMINATIVE)
  sentences:
    singling-out.1:
      say: S@emphasis-first práve=FOCUS@single-out-with(práve) Nina=nina | V našla=find | O [ tú=that ] skamenelinu=fossil | P pri=at>near starom=old moste=bridge .
      also:
        - S (V O P) / (O P V) S
        - S V O P
      not: práve Nina > Nina je práve @word-not-needed(je) / práve Ninu / práve Ninou @subject-case(NOMINATIVE)
    singling-out.2:
      say: S@emphasis-first práve=FOCUS@single-out-with(práve) jednoduchosť=simplicity | V robí=make:robiť | O tento=this dizajn=design | C takým=such>so-degree krásnym=beautiful+INSTRUMENTAL .
      also: S O V C / O V C S
      not: takým krásnym > taká krásna / také krásne / takú krásnu @complement-case(INSTRUMENTAL)
    singling-out.3:
      say: S@emphasis-first práve=FOCUS@single-out-with(práve) vy=you:vy | Vb ste=AUXILIARY | O ma=i+ACCUSATIVE | V upokojili=reassure , | L2 keď=when-link | V2b som=AUXILIARY+i | V2@verb-after-clitics chcela=want | V2c zatvoriť=close | O2 ateliér=studio .
      also: (S Vb O V / V Vb O S) , L2 V2b V2 (V2c O2) / L2 V2b V2 (V2c O2) , (S Vb O V / V Vb O S)
      not: vy ste ma > vy ste mi @object-case(ACCUSATIVE) / vy ma ste @clitic-cluster / vy ma @auxiliary-forms-tense(ste,PAST)
    singling-out.4:
      say: P@emphasis-first práve=FOCUS@single-out-with(práve) v=in Tokiu=tokyo | Vb sme=AUXILIARY+we | T prvýkrát=first-time | V spolupracovali=collaborate | O na=on veľkom=large projekte=project .
      also:
        - P Vb V (T O) / T Vb (V O) P / O Vb (T V) P
        - P Vb O (T V) / P Vb T O V / T Vb V P O
    singling-out.5:
      say: O@topic-first [ jeho=his ] kolegov=colleague+PLURAL | V@verb-before-new-subject uráža=offend | S@single-out-with(práve) [ práve=FOCUS@single-out-with(práve) ] jeho=his sarkazmus=sarcasm , | Sb@long-phrase-last nie=not [ jeho=his ] kritika=criticism .
      also:
        - S , Sb , V O / S V O , Sb
        - S , Sb , O V
        - S O V , Sb
    leading-up.1:
      say: S to=that , | O2 čo=RELATIVE>what@lead-up-with(čo) | V2 potrebujem=need+i , | V je=be | C@focus-last priestranná=spacious miestnosť=room:miestnosť s=with dobrým=good vetraním=ventilation .
      clauses: 2=in-S
      also:
        - C V S , O2 V2
        - O2 V2 , V C ~S
      not: čo > ktoré / že / kto @lead-up-with(čo)
    leading-up.2:
      say: S to=that , | O2 čo=RELATIVE>what@lead-up-with(čo) | O2b na=on>about Nine=nina | M2 najviac=most | V2@focus-last obdivujeme=admire+we , | V je=be | C@focus-last jej=her odolnosť=resilience v=in ťažkých=difficult časoch=times-period .
      clauses: 2=in-S
      also:
        - S , O2 (O2b M2 V2) , V C / C V S , O2 (O2b M2 V2)
        - O2 (O2b M2 V2) , V C ~S
        - (O2b M2 V2) C ~S ~O2 ~V
    leading-up.3:
      say: S to=that , | S2 čo=RELATIVE>what@lead-up-with(čo) | O2@topic-before-comment výskumníkov=researcher+PLURAL | V2 znepokojuje=worry-someone , | V je=be | C@focus-last strata=loss biodiverzity=of+biodiversity v=in našich=our riekach=river+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 V2 O2 , V C / C V S , S2 (O2 V2)
        - S2 (O2 V2) , V C ~S
        - O2 V2 C ~S ~S2 ~V
      not: je strata > je stratu @complement-case(NOMINATIVE) / sú strata / byť strata @verb-agrees
    leading-up.4:
      say: S jediné=only-adj>all@lead-up-with(jediné) , | O2 čo=RELATIVE | T2 po=after únavnej=tedious porade=meeting | V2 chcem=want+i , | V je=be | C@focus-last osviežujúca=refreshing prechádzka=walk-noun .
      clauses: 2=in-S
      also: S , O2 V2 T2 , V C / C V S , O2 (T2 V2) / T2 V S , O2 V2 , C / T2 V C S , O2 V2 / T2 S , O2 V2 , V C
      not: čo > ktorý / že / kto @relative-with(čo)
    leading-up.5:
      say: S prvé=first>first-adv@lead-up-with(prvé) , | O2 čo=RELATIVE>what | V2b by=CONDITIONAL ste=AUXILIARY+you:vy | V2@verb-after-clitics mali=should urobiť=do:urobiť , | V je=be | C odpojiť=unplug | O všetky=all>every spotrebiče=appliance+PLURAL | P v=in kuchyni=kitchen .
      clauses: 2=in-S
      also:
        - S , O2 V2b V2 , V C P O / C O P V S , O2 V2b V2
        - S , O2 V2b V2 , V P C O
    story.1:
      say: T každé=every ráno=morning | S pán_Silva=mr-silva | V zistil=discover:zistiť , | L2 že=that-clause | E2 mu=he+DATIVE>his | P2 zo=from záhrady=garden | V2@verb-before-new-subject zmizla=disappear | S2@new-subject-last ďalšia=other:ďalší priesada=seedling .
      clauses: 2=O
    story.2:
      say: V som=be+i | Vb si=REFLEXIVE | C istý=certain , | L2 že=that-clause | E2 mi=i+DATIVE>my | O2@topic-before-comment zeleninu=vegetable | V2@verb-before-new-subject ničí=destroy | S2@focus-last práve=FOCUS váš=your:váš pes=dog .
      clauses: 2=O
    story.3:
      say: S Tom=tom | M neochotne=reluctantly | V súhlasil=agree-consent , | L2 že=that-clause | M2@pronoun-early s=with ním=he | V2 strávi=spend-time | O2 chladnú=chilly noc=night | M2b strážením=watch:strážiť+VERBAL_NOUN záhrady=garden .
      clauses: 2=O
    story.4:
      say: S to=that , | O2 čo=RELATIVE>what | T2 o=at:o polnoci=midnight | V2 uvideli=see:uvidieť+they , | V bola=be | C armáda=army slimákov=of+snail+PLURAL pochodujúca=march-verb+PARTICIPLE k=toward šalátu=lettuce .
      clauses: 2=in-S
    story.5:
      say: T na=on druhý=second>next deň=day | V dostal=receive | S pes=dog | O oficiálne=formal ospravedlnenie=apology a=and obrovskú=enormous kosť=bone .
  questions:
    - Čo ničilo zeleninu? | Slimáky. | Holuby. | Tomov pes.
    - Čo dostal pes okrem ospravedlnenia? | Kosť. | Loptu. | Deku.

whatever-happens:
  title: Nech sa deje čokoľvek
  patterns:
    no-matter-how:
      name: Keď na miere nezáleží
      shape:
        - nech je S akokoľvek C , S V
        - nech V akokoľvek M , S V
      notes: no-matter-with(akokoľvek) fixed-pair(nech,akokoľvek)
    covering-every-case:
      name: Keď niečo platí v každom prípade
      shape:
        - nech V čokoľvek , S V
        - S V , či S V , alebo nie
      notes: no-matter-with(-koľvek) whether-or-not-with(či_…_alebo_nie)
      forms:
        - čo → čokoľvek
        - kto → ktokoľvek
        - kam → kamkoľvek
        - ktorú → ktorúkoľvek
  sentences:
    no-matter-how.1:
      say: L2 nech=no-matter:nech | V2 je=be | S2 Sára=sara | C2@focus-last akokoľvek=no-matter:akokoľvek>how@no-matter-with(akokoľvek) unavená=tired , | R@topic-first k=toward>with [ svojim=her:svoj ] pacientom=patient+PLURAL | V je=be+she | T vždy=always | C taktná=tactful .
      also:
        - L2 V2 S2 C2 , (R V T C / (V T) (R C))
        - S2 V (R T C / T (R C)) , L2 V2 C2 / L2 V2 C2 , S2 V (R T C / T (R C))
        - L2 S2 V2 C2 , (R V T C / (V T) (R C)) / S2 , L2 V2 C2 , V (R T C / T (R C))
        - C2 (V2 S2) , (R V T C / (V T) (R C)) ~L2
      not: akokoľvek > čokoľvek / kedykoľvek / ktokoľvek @no-matter-with(akokoľvek)
    no-matter-how.2:
      say: L2 nech=no-matter:nech | R2 mi=i+DATIVE | V2@verb-after-clitics lichotíš=flatter+you | M2 akokoľvek=no-matter:akokoľvek>how+much@no-matter-with(akokoľvek) , | O@topic-first [ svoje=my:svoj ] auto=car | R ti=you+DATIVE | V@focus-last nepožičiam=not+lend+i+FUTURE .
      also:
        - L2 R2 (V2 M2) , (O R V / V R O) / (O R V / V R O) , L2 R2 (V2 M2)
        - M2 R2 V2 , (O R V / V R O) / (O R V / V R O) , M2 R2 V2 ~L2
      not: nech mi lichotíš > nech lichotíš mi @clitic-second / nech ma lichotíš @verb-takes-case(lichotiť,DATIVE) / nech mi lichotiť @verb-agrees
    no-matter-how.3:
      say: L2 nech=no-matter:nech | V2 čistíme=clean-verb:čistiť+we | O2 balkón=balcony | T2@focus-last akokoľvek=no-matter:akokoľvek>how@no-matter-with(akokoľvek) často=often , | S holuby=pigeon+PLURAL | Vb sa=REFLEXIVE | T vždy=always | V vrátia=return .
      also:
        - L2 (V2 (O2 T2) / O2 V2 T2) , S Vb (T V) / S Vb (T V) , L2 (V2 O2) T2
        - L2 T2 (V2 O2) , S Vb (T V) / L2 (V2 O2) T2 , T Vb (S V)
        - T2 (V2 O2) , S Vb (T V) / S Vb (T V) , T2 (V2 O2) ~L2
    no-matter-how.4:
      say: S novinár=journalist | V musí=must | Vb overiť=check:overiť | O každú=every fámu=rumor , | L2 nech=no-matter:nech | V2 znie=sound-verb+it | C2 akokoľvek=no-matter:akokoľvek>how@no-matter-with(akokoľvek) vierohodne=plausible+ADVERBIAL .
      also:
        - (S V O Vb / O V S Vb) , L2 V2 C2 / L2 V2 C2 , S V (Vb O) / O , L2 V2 C2 , V S Vb
        - S V (Vb O) , C2 V2 ~L2
        - S V O , L2 V2 C2 , Vb
      not: akokoľvek > akákoľvek / čokoľvek / kdekoľvek @no-matter-with(akokoľvek)
    no-matter-how.5:
      say: L2 nech=no-matter:nech | V2b sa=REFLEXIVE | S2 úloha=task | V2 zdá=seem | C2 akokoľvek=no-matter:akokoľvek>how@no-matter-with(akokoľvek) náročná=daunting , | S tieto=this ženy=woman+PLURAL | O ju=she>it | V dokončia=finish+FUTURE .
      also:
        - L2 V2b V2 S2 C2 , S O V / S O V , L2 V2b (S2 V2) C2
        - C2 V2b (S2 V2) , S O V ~L2
        - L2 V2b (S2 V2) C2 , V O S
    covering-every-case.1:
      say: L2 nech=no-matter:nech | V2b sa=REFLEXIVE | P2 v=in>at práci=work-noun | V2 stane=happen | S2@focus-last čokoľvek=whatever@no-matter-with(čokoľvek) , | V môžeš=can+you | Vb sa=REFLEXIVE | R mi=i+DATIVE | T vždy=always | Vc zdôveriť=confide .
      also:
        - L2 V2b (P2 V2 S2 / V2 (P2 S2)) , (T Vb R V Vc / V Vb R (T Vc)) / (T Vb R V Vc / V Vb R (T Vc)) , L2 V2b (P2 V2) S2
        - S2 V2b (P2 V2) , (T Vb R V Vc / V Vb R T Vc) ~L2
        - L2 V2b S2 (P2 V2) , (T Vb R V Vc / V Vb R (T Vc)) / (T Vb R V Vc / V Vb R (T Vc)) , L2 V2b V2 S2 P2
        - (T Vb R V Vc / V Vb R T Vc) , S2 V2b (P2 V2) ~L2
      not: čokoľvek > ktokoľvek @animate-or-thing(ktokoľvek,čokoľvek) / akýkoľvek / nič @no-matter-with(čokoľvek)
    covering-every-case.2:
      say: S2@opener-first(ktokoľvek) ktokoľvek=whoever@no-matter-with(ktokoľvek) | V2 navrhol=design-verb | O2 tento=this dômyselný=ingenious mechanizmus=mechanism , | V vedel=know | Ob o=about hodinách=clock | O@focus-last veľa=much .
      clauses: 2=S
      also:
        - S2 (V2 O2) , (V (Ob O) / Ob V O)
        - S2 (V2 O2) , (O V Ob / Ob O V)
      not: ktokoľvek > kohokoľvek / komukoľvek / kýmkoľvek @subject-case(NOMINATIVE)
    covering-every-case.3:
      say: O@topic-first faktúru=invoice | V musíme=must+we | Vb zaplatiť=pay , | L2 či=whether@whether-or-not-with(či_…_alebo_nie) | V2b sa=REFLEXIVE | E2 nám=we+DATIVE | S2 výsledok=result | V2 páči=like:páčiť_sa , | X2@whether-or-not-with(či_…_alebo_nie) alebo=or nie=not .
      also:
        - (O V Vb / V (Vb O)) , L2 V2b E2 (S2 V2) , X2 / L2 V2b E2 (S2 V2) , X2 , (O V Vb / V (Vb O))
        - (O V Vb / V (Vb O)) , L2 V2b E2 S2 V2 , X2
      not: či > ak @word-for-this-sense(či,ak) / že / keby @whether-or-not-with(či_…_alebo_nie)
    covering-every-case.4:
      say: P2@opener-first(kamkoľvek) kamkoľvek=wherever@no-matter-with(kamkoľvek) | S2 Mia=mia | V2 ide=go , | V berie=take:brať+she | Vb [ si=REFLEXIVE ] | O skicár=sketchbook a=and niekoľko=a-few ceruziek=pencil+PLURAL .
      also:
        - P2 V2 S2 , V Vb O / S2 Vb V O , P2 V2 / P2 V2 , S2 Vb V O
        - kamkoľvek Mia ide, berie si niekoľko ceruziek a skicár.
        - S2 , P2 V2 , Vb V O / S2 Vb , P2 V2 , V O
        - kamkoľvek ide Mia, berie si niekoľko ceruziek a skicár.
        - Mia si berie niekoľko ceruziek a skicár, kamkoľvek ide.
    covering-every-case.5:
      say: L2 nech=no-matter:nech | V2b [ si=REFLEXIVE ] | V2@verb-after-clitics vyberiete=choose+you:vy | O2 ktorúkoľvek=whichever@no-matter-with(ktorúkoľvek) trasu=itinerary , | V strávite=spend-time+you:vy+FUTURE | O dve=two noci=night+PLURAL | P na=on polostrove=peninsula .
      also:
        - L2 V2b V2 O2 , (V O P) / (V O P) , L2 V2b V2 O2
        - O2 V2b V2 , (V O P) ~L2
        - (V O P) , O2 V2b V2 ~L2
    story.1:
      say: S Omar=omar | V sľúbil=promise | R dcére=daughter+DATIVE , | L2 že=that-clause | P2 na=on>at jej=her oslave=party | V2 zahrá=play-music:zahrať+he | O2 na=on gitare=guitar , | L3 nech=no-matter:nech | V3b sa=REFLEXIVE | V3@verb-after-clitics stane=happen | S3 čokoľvek=whatever .
      clauses: 2=O 3=under-2
    story.2:
      say: T v=in ten=that deň=day | O@topic-before-comment gitaru=guitar | V nemohol=not+can+he | Vb nájsť=find , | L2 nech=no-matter:nech | V2 hľadal=search+he | M2 akokoľvek=no-matter:akokoľvek>how usilovne=hard-adv .
    story.3:
      say: L2 či=whether | O2@topic-before-comment nástroj=instrument | V2 máš=have+you , | X2@whether-or-not-with(či_…_alebo_nie) alebo=or nie=not , | S desať=ten detí=child+PLURAL | V očakáva=expect | O koncert=concert .
    story.4:
      say: V rozdal=hand-out+he | O hrnce=pot+PLURAL a=and varechy=spoon:varecha+wooden | L2 a=and | S2 spontánny=spontaneous koncert=concert | V2 mal=have>be | O2 fenomenálny=phenomenal úspech=success .
      clauses: 2=main
    story.5:
      say: S toto=this>that | V je=be | C to=that>thing najlepšie=good+SUPERLATIVE , | S2 čo=RELATIVE | T2 kedy=ever:kedy | V2 vyšlo=come:vyjsť | P2 z=from>out tvojich=your hrncov=pot+PLURAL .
      clauses: 2=in-C
  questions:
    - Aký problém mal Omar? | Stratil gitaru. | Poranil si ruku. | Zabudol piesne.
    - Čo robili deti s hrncami? | Hrali na nich. | Varili polievku. | Stavali vežu.

hindsight:
  title: S odstupom času
  patterns:
    another-present:
      name: Ako by iná minulosť zmenila dnešok
      shape:
        - keby bol V+l , teraz by V+l
        - dnes by V+l , keby bol V+l
      notes: mixed-condition unreal-past-with(keby_bol) unreal-result-with(by)
    deducing-the-past:
      name: Usudzovanie o tom, čo sa stalo
      shape:
        - S musel V+ť
        - S nemohol V+ť
        - S možno V+l
      notes: past-deduction-with(musel) past-deduction-with(nemohol) possibility-with(možno)
  sentences:
    another-present.1:
      say: L2 keby=if:keby@mixed-condition | V2b som=AUXILIARY+i [ si=REFLEXIVE ] | T2 včera_večer=last-night | V2 nabil=charge-battery | O2 telefón=phone , | V neboli=not+be | Vb by=CONDITIONAL sme=AUXILIARY+we | T teraz=now | C stratení=lost .
      also: L2 V2b (T2 V2 O2) , (V Vb T / T Vb V) C / (V Vb T / T Vb V) C , L2 V2b (T2 V2 O2)
      not: neboli by sme > nebudeme / neboli sme @unreal-result-with(by) / neboli sme by @clitic-cluster
    another-present.2:
      say: L2 keby=if:keby@mixed-condition | V2b si=AUXILIARY+you | V2@verb-after-clitics [ bola=be+PAST_PERFECT ] mala=have>wear | O2 lepšie=good+COMPARATIVE topánky=shoe+PLURAL , | V nemala=not+have | Vb by=CONDITIONAL si=AUXILIARY+you | T teraz=now | O pľuzgiere=blister+PLURAL .
      also:
        - L2 V2b V2 O2 , T Vb V O / (V Vb T / T Vb V) O , L2 V2b V2 O2
        - L2 V2b V2 O2 , (O Vb T V / V Vb O T)
      not: nemala by si > nemáš by / nemať by si @past-form-for-unreal / nemala si by @clitic-cluster
    another-present.3:
      say: T dnes=today | Vb by=CONDITIONAL@mixed-condition | V@verb-after-clitics bol=be+he | C stolárom=carpenter+INSTRUMENTAL , | L2 keby=if:keby | V2 [ bol=be+PAST_PERFECT ] dokončil=finish+he | O2 učňovskú_školu=apprenticeship .
      also:
        - V Vb T C , L2 V2 O2 / L2 V2 O2 , (T Vb V / V Vb T) C
        - V Vb C T , L2 V2 O2 / L2 V2 O2 , V Vb C T
      not: dokončil > dokončí / dokončiť @past-form-for-unreal / dokončila @verb-agrees-gender
    another-present.4:
      say: L2 keby=if:keby@mixed-condition | V2 nepremrhali=not+squander+they | O2 [ svoje=their:svoj ] dedičstvo=inheritance , | O@topic-first sad=orchard | Vb by=CONDITIONAL | T stále=still | V@focus-last vlastnili=own-verb+they .
      also:
        - L2 (V2 O2) , (O Vb (T V) / T Vb (V O) / V Vb T O) / (O Vb (T V) / T Vb (V O)) , L2 (V2 O2)
        - L2 (V2 O2) , V Vb O T / V Vb (T O) , L2 (V2 O2)
    another-present.5:
      say: V bola=be | Vb by=CONDITIONAL@mixed-condition | S Sára=sara | T dnes=today | C lekárkou=doctor:lekárka+INSTRUMENTAL , | L2 keby=if:keby | S2 [ jej=her ] rodičia=parent+PLURAL | O2 toľko=so-degree+much:toľko | V2 neobetovali=not+sacrifice-verb ?
      also:
        - V Vb (S T) C , L2 S2 (O2 V2) / L2 S2 (O2 V2) , V Vb (S T) C
        - S Vb (T V) C , L2 S2 (O2 V2)
    deducing-the-past.1:
      say: S niekto=someone | V musel=must-deduction+PAST@past-deduction-with(musel) | O [ tú=that ] tortu=cake | Vb zjesť=eat:zjesť , | L2 pretože=because | P2 všade=everywhere | V2 sú=exist | S2@new-subject-last omrvinky=crumb+PLURAL .
      also: (S V (O Vb) / O (S V) Vb / S O V Vb) , L2 ((P2 V2) S2 / S2 V2 P2) / L2 (P2 V2) S2 , S V (O Vb)
      not: zjesť > zjedol / zje @verb-form-after(musel,INFINITIVE) / mať zjesť @word-not-needed(mať)
    deducing-the-past.2:
      say: S [ tvoj=your ] pas=passport | V nemohol=not+can+PAST@past-deduction-with(nemohol) | Vb prepadnúť=expire , | L2 veď=because:veď | V2b si=AUXILIARY+you | O2 ho=he>it | V2@verb-after-clitics obnovil=renew | T2@focus-last len=only minulý=last-previous rok=year .
      also:
        - S (V Vb) , L2 (V2b O2 (V2 T2) / T2 V2b O2 V2)
        - S V Vb , T2 V2b O2 V2 / S V Vb , V2 V2b O2 T2 ~L2
      not: nemohol prepadnúť > nemohol prepadol @verb-form-after(nemohol,INFINITIVE) / nemohla prepadnúť @verb-agrees-gender / nemohol mať prepadnúť @word-not-needed(mať)
    deducing-the-past.3:
      say: X možno=perhaps>may@possibility-with(možno) | Vb som=AUXILIARY+i | O@topic-before-comment [ tú=that ] účtenku=receipt | V zapatrošil=misplace , | L2 keď=when-link>while | V2b som=AUXILIARY+i | V2@verb-after-clitics upratoval=tidy-verb | O2 kanceláriu=office .
      also:
        - (X Vb V O / O Vb X V) , L2 V2b V2 O2 / L2 V2b V2 O2 , X Vb (O V)
        - L2 V2b V2 O2 , O Vb X V / (X Vb (V O) / O Vb X V) , L2 V2b O2 V2
    deducing-the-past.4:
      say: S radiátory=radiator+PLURAL | V sú=be | C studené=cold , | L2 takže=so:takže | S2 kúrenie=heating | V2b sa=REFLEXIVE | V2 muselo=must-deduction+PAST@past-deduction-with(muselo) | T2 počas=during noci=night | V2c vypnúť=turn-off>stop .
      clauses: 2=main
      also:
        - S V C , L2 ((S2 V2b) (V2 (T2 V2c) / T2 V2 V2c) / (T2 V2b) (V2 (V2c S2) / S2 V2 V2c))
        - S V C , L2 V2b V2 (S2 (T2 V2c) / T2 (S2 V2c) / V2c S2 T2)
      not: muselo > musel / musela @verb-agrees-gender / museli @verb-agrees
    deducing-the-past.5:
      say: S horolezci=mountaineer+PLURAL | Vb sa=REFLEXIVE | X možno=perhaps>may@possibility-with(možno) | V otočili=turn-back | M pre=because-of náročný=difficult:náročný terén=terrain .
      also:
        - S Vb (X V M) / X Vb S (V M) / M Vb S X V
        - X Vb M S V / M Vb X S V
    story.1:
      say: S Mia=mia | V našla=find | P pri=at dverách=door svojho=her:svoj ateliéru=studio | O kyticu=bouquet fialiek=of+violet+PLURAL , | L2 ale=but | V2 nebol=not+exist | P2@pronoun-early pri=at nej=she>it | S2@new-subject-last žiadny=none odkaz=note .
      clauses: 2=main
    story.2:
      say: V@verb-before-new-subject musel=must-deduction | R ti=you+DATIVE | O ich=they | P tu=here | Vb nechať=leave-behind | S@new-subject-last nejaký=some plachý=timid ctiteľ=admirer | L2 a=and | T2 potom=then | V2 utiecť=run-away .
      clauses: 2=main
    story.3:
      say: L2 keby=if:keby | V2b som=AUXILIARY+i | V2@verb-after-clitics bola=be+PAST_PERFECT prišla=come | P2 do=to práce=work-noun | T2@focus-last načas=on-time , | V vedela=know | Vb by=CONDITIONAL som=AUXILIARY+i , | C3 kto=who | S3 to=it | V3 je=be .
      clauses: 3=O
    story.4:
      say: V špekulovali=speculate+they | T@duration-after-verb celý=whole>all deň=day , | L2 až=until:až kým=until | P2 dnu=inside-adv:dnu | V2@verb-before-new-subject nevbehol=not+rush-in>rush-in | S2@new-subject-last Omar=omar , | S3 ktorý=RELATIVE | V3 hľadal=look-for | O3 svoj=his:svoj darček=gift pre=for Sáru=sara .
      clauses: 3=in-S2
    story.5:
      say: O@topic-first tie=that kvety=flower+PLURAL | Vb som=AUXILIARY+i | P tu=here | V musel=must-deduction nechať=leave-behind , | L2 keď=when-link>while | V2b som=AUXILIARY+i si=REFLEXIVE | V2@verb-after-clitics zaväzoval=tie | O2 šnúrku=shoelace !
  questions:
    - Pre koho boli kvety v skutočnosti? | Pre Sáru. | Pre Miu. | Pre Ninu.
    - Prečo asi Omar kvety odložil? | Aby si zaviazal šnúrku. | Aby zdvihol telefón. | Aby pohľadal kľúče.

saying-it-briefly:
  title: Stručne povedané
  patterns:
    act-after-act:
      name: Stručné spojenie dvoch dejov za sebou
      shape:
        - po V+ní S V
        - keď V+l , S V
        - keďže V+l , S V
      notes: after-with(po) preposition-takes-case(po,LOCATIVE) reason-with(keďže)
      forms:
        - preštudovať zmluvu → po preštudovaní zmluvy
        - zozbierať vzorky → po zozbieraní vzoriek
    accompanying-circumstance:
      name: Čo sa deje popritom
      shape:
        - S V , V+úc O
        - S V s …
      notes: accompanying-with(-úc) shared-subject literary-form(-úc) accompanying-with(s)
      forms:
        - zvierajú → zvierajúc
        - spomínajú → spomínajúc
        - sedia → sediac
  sentences:
    act-after-act.1:
      say: T po=after@after-with(po) preštudovaní=scrutinize+VERBAL_NOUN každej=every strany=page zmluvy=of+contract | O ju=she>it | S pani_Nováková=ms-novak | Tb konečne=finally | V podpísala=sign .
      also:
        - S O T Tb V / S O Tb V T / T O Tb S V
        - T O Tb V S / T O S V Tb
      not: preštudovaní > preštudovanie / preštudovať / preštudovala @preposition-takes-case(po,LOCATIVE)
    act-after-act.2:
      say: L2 keďže=because:keďže@reason-with(keďže) | V2b som=AUXILIARY+i | V2@verb-after-clitics vyrástla=grow-up | P2 v=in Kanade=canada , | V som=be+i | C zvyknutá=accustomed | O@detail-after-description na=on>to dlhé=long studené=cold zimy=winter+PLURAL .
      also:
        - L2 V2b V2 P2 , (O V) C / (V C O / O V C) , L2 V2b V2 P2
        - keďže som vyrástla v Kanade, som zvyknutá na studené dlhé zimy.
        - L2 V2b V2 P2 , V O C / V O C , L2 V2b V2 P2
        - som zvyknutá na studené dlhé zimy, keďže som vyrástla v Kanade.
      not: som vyrástla > vyrástla som @clitic-second / som vyrástol @form-matches-speaker / som vyrásť @form-needed(PAST)
    act-after-act.3:
      say: T po=after@after-with(po) rekonštrukcii=renovate:rekonštrukcia kuchyne=kitchen+GENITIVE | E nám=we+DATIVE | V@verb-after-clitics nezostali=not+remain | S [ žiadne=none ] peniaze=money | M na=for:na nový=new nábytok=furniture .
      also:
        - T E M V S / V E S M T / M E T V S / V E T S M
        - T E V M S / M E V S T / T E S M V
    act-after-act.4:
      say: T po=after@after-with(po) zozbieraní=collect:zozbierať+VERBAL_NOUN dostatku=enough:dostatok vzoriek=specimen+PLURAL | Vb sa=REFLEXIVE | S výskumníčky=researcher:výskumníčka+PLURAL | V vrátili=return | P do=to laboratória=laboratory .
      also:
        - S Vb (T V P)
        - T Vb V S P / P Vb S V T
      not: zozbieraní > zozbieranie / zozbierať / zozbierali @preposition-takes-case(po,LOCATIVE)
    act-after-act.5:
      say: L2 keďže=because:keďže@reason-with(keďže) | O2 ho=he | T2 [ už=already ] raz=once | V2 podviedli=cheat-swindle+they , | S Tom=tom | V je=be | T teraz=now | M pri=at>of nezvyčajne=unusually lacných=cheap ponukách=offer-noun+PLURAL | C opatrný=wary .
      also:
        - L2 O2 T2 V2 , (S V T / V (S T) / T V S) (M C) / (S V T / T V S) (M C) , L2 O2 T2 V2 / S , L2 O2 T2 V2 , V T (M C)
        - L2 O2 T2 V2 , S T V (M C) / L2 O2 T2 V2 , M V (S T) C
    accompanying-circumstance.1:
      say: S Leo=leo | V bežal=run | P po=along:po nástupišti=platform , | V2@infinitive-first zvierajúc=clutch+CONVERB@accompanying-with(zvierajúc) | P2 v=in [ jednej=one ] ruke=hand | O2 lístok=ticket .
      also:
        - S V P , (V2 P2 O2) / V2 (P2 O2) , (S V) P / S , V2 (P2 O2) , V P
        - P V S , V2 (P2 O2) / S V , V2 (P2 O2) , P / P2 V2 O2 , (S V) P
      not: zvierajúc > zvierať / zvieraný / zvieranie @form-needed(CONVERB)
    accompanying-circumstance.2:
      say: V čakali=wait | Vb sme=AUXILIARY+we | O na=on>for posledný=last autobus=bus | M s=with@accompanying-with(s) prstami=finger+PLURAL+INSTRUMENTAL skrehnutými=numb od=because-of:od zimy=cold-noun .
      also:
        - M Vb V O / O Vb V M / V Vb M O
        - čakali sme na posledný autobus s prstami od zimy skrehnutými.
        - čakali sme na posledný autobus s od zimy skrehnutými prstami.
      not: prstami skrehnutými > prsty skrehnuté / prstov skrehnutými @preposition-takes-case(s,INSTRUMENTAL) / prstami skrehnuté @adjective-agrees
    accompanying-circumstance.3:
      say: S dvaja=two starší=elderly priatelia=friend+PLURAL | V sedeli=sit | P v=in záhrade=garden , | V2@infinitive-first spomínajúc=reminisce+CONVERB@accompanying-with(spomínajúc) | O2 na=on>about [ svoju=their:svoj ] mladosť=youth .
      also:
        - P V S , V2 O2 / V2 O2 , (S V) P / S , V2 O2 , V P
        - S P V , V2 O2
    accompanying-circumstance.4:
      say: V nemôžem=not+can+i | Vb sa=REFLEXIVE | Vc sústrediť=concentrate | O na=on prácu=work-noun , | L2 keď=when-link>with@accompanying-with(keď) | E2 [ mi=i+DATIVE>my ] | P2 pod=under>outside-of oknom=window | V2@verb-before-new-subject trúbia=honk | S2@new-subject-last autá=car+PLURAL .
      also: (V Vb (Vc O) / O Vb V Vc) , L2 E2 (P2 V2 S2) / L2 E2 (P2 V2 S2) , V Vb (Vc O)
    accompanying-circumstance.5:
      say: S cestujúci=passenger+PLURAL | V vystúpili=leave:vystúpiť | P z=from dusného=stuffy vlaku=train , | V2@infinitive-first šomrúc=grumble+CONVERB@accompanying-with(šomrúc) | O2 na=on>about dlhé=long meškanie=delay .
      also:
        - V2 O2 , (S V) P / S , V2 O2 , V P
        - P (V S) , V2 O2 / S P V , V2 O2
      not: šomrúc > šomrať / šomranie / šomre @form-needed(CONVERB)
    story.1:
      say: L2 keď=when-link | S2 Tom=tom | T2 na=for:na noc=night | V2 zatvoril=close | O2 reštauráciu=restaurant , | V začul=hear:začuť , | L3 ako=as | P3 medzi=among škatuľami=box+PLURAL | S3 niečo=something | V3 šuchoce=rustle .
      clauses: 3=O
    story.2:
      say: V zakrádal=creep+he | Vb sa=REFLEXIVE | P za=behind>toward zvukom=noise:zvuk | M s=with búšiacim=pound-beat+PARTICIPLE srdcom=heart a=and s=with panvicou=frying-pan v=in ruke=hand .
    story.3:
      say: M namiesto=instead-of zlodeja=thief | V našiel=find+he | O túlavé=stray mačiatko=kitten | V2@infinitive-first ohrýzajúce=gnaw+PARTICIPLE | O2 kúsok=piece chleba=of+bread .
      clauses: 2=in-O
    story.4:
      say: T po=after zjedení=eat:zjesť+VERBAL_NOUN Tomovej=tom+POSSESSIVE najlepšej=good+SUPERLATIVE ryby=fish | S malý=small hosť=guest | V zaspal=fall-asleep | P v=in jeho=his klobúku=hat .
    story.5:
      say: S maličký=tiny labužník=gourmet | P tam=there | T teraz=now | V večeria=dine | Tb každý=every deň=day>evening | L2 a=and | T2 ešte=yet nikdy=never | V2 nezaplatil=not+pay | O2 účet=bill .
      clauses: 2=main
  questions:
    - Čo vydávalo ten zvuk? | Mačiatko. | Zlodej. | Jež.
    - Kde návštevník zaspal? | V Tomovom klobúku. | V škatuli. | Na panvici.

reports:
  title: Odborné správy
  patterns:
    naming-an-action:
      name: Dej vyjadrený ako vec
      shape: V+nie … V O
      notes: action-as-noun-with(-nie) owner-case(GENITIVE)
      forms:
        - zbúrať divadlo → zbúranie divadla
        - prerušiť dopravu → prerušenie dopravy
        - obnoviť most → obnova mosta
    formal-links:
      name: Formálne spájanie myšlienok
      shape:
        - vzhľadom na M S V
        - z dôvodu M S V
        - v súlade s M S V
      notes: formal-link-with(vzhľadom_na) preposition-takes-case(z_dôvodu,GENITIVE) preposition-takes-case(v_súlade_s,INSTRUMENTAL)
      forms:
        - porucha → vzhľadom na poruchu
        - porucha → z dôvodu poruchy
        - pravidlá → v súlade s pravidlami
  sentences:
    naming-an-action.1:
      say: S obnova=restoration@action-as-noun-with(obnova) starého=old mosta=of+bridge+GENITIVE | V potrvá=take-time:potrvať+FUTURE | T@duration-after-verb aspoň=at-least dva=two roky=year+PLURAL .
      also: T V S
      not: starého mosta > starý most / starého most / starého mostom @form-needed(GENITIVE)
    naming-an-action.2:
      say: S zbúranie=demolition@action-as-noun-with(zbúranie) divadla=of+theater+GENITIVE | V vyvolalo=provoke | O vlnu=wave sťažností=of+complaint+PLURAL [ od=from:od ] miestnych=local obyvateľov=resident+PLURAL .
      also: O V S
      not: zbúranie divadla > zbúrať divadla @form-needed(VERBAL_NOUN) / zbúranie divadlo / zbúranie divadle @form-needed(GENITIVE)
    naming-an-action.3:
      say: S pravidelná=regular kontrola=inspection@action-as-noun-with(kontrola) vybavenia=of+equipment+GENITIVE | M podstatne=substantially | V znižuje=reduce:znižovať | O pravdepodobnosť=likelihood nehody=of+accident .
      also:
        - S V (M O) / O M V S
        - S O M V
    naming-an-action.4:
      say: S naša=our spolupráca=collaboration s=with univerzitou=university | V viedla=lead-to | O k=to:k objavu=discovery+DATIVE@action-as-noun-with(objav) nového=new druhu=of+species .
      also: O V S
      not: objavu > objaviť / objav / objavom @preposition-takes-case(k,DATIVE)
    naming-an-action.5:
      say: T po=after prerušení=suspension@action-as-noun-with(prerušenie) trajektovej=ferry:trajektový dopravy=service-transport+GENITIVE | V zostalo=remain>leave-in-state | S niekoľko=a-few dedín=village+PLURAL | C úplne=completely izolovaných=isolated .
      also:
        - T S V C / S V (T C)
        - T V C S / S T V C
    formal-links.1:
      say: M vzhľadom_na=in-view-of@formal-link-with(vzhľadom_na) poškodenie=damage konštrukcie=structural:konštrukcia | V zostane=remain+FUTURE | S knižnica=library | C zatvorená=closed | T na_neurčito=indefinitely .
      also:
        - M (V S) (C T) / S (V M) (C T) / S V (C T) M
        - S V T M C / S V C M T
      not: poškodenie > poškodeniu / poškodením / poškodení @preposition-takes-case(vzhľadom_na,ACCUSATIVE)
    formal-links.2:
      say: V píšem=write+i | R [ vám=you:vy+DATIVE ] | M v_súvislosti_s=with-regard-to@formal-link-with(v_súvislosti_s) faktúrou=invoice , | O2 ktorú=RELATIVE | V2b ste=AUXILIARY+you:vy | V2@verb-after-clitics poslali=send | T2 minulý=last-previous týždeň=week .
      clauses: 2=in-M
      also: V R M , O2 V2b T2 V2
      not: faktúrou > faktúra / faktúru / faktúre @preposition-takes-case(v_súvislosti_s,INSTRUMENTAL)
    formal-links.3:
      say: M z_dôvodu=owing-to@formal-link-with(z_dôvodu) technickej=technical poruchy=malfunction+GENITIVE | Vb sme=AUXILIARY+we | V@verb-after-clitics museli=must+PAST | O váš=your:váš termín=appointment | Vc odložiť=postpone .
      also:
        - M Vb (V Vc O / O V Vc) / (O Vb V / V Vb O) (M Vc) / V Vb Vc O M / O Vb M V Vc / V Vb M Vc O
        - M Vb V O Vc
    formal-links.4:
      say: M v_súlade_s=in-accordance-with@formal-link-with(v_súlade_s) novými=new pravidlami=rule+PLURAL | V musia=must | S všetci=all žiadatelia=applicant+PLURAL | Vb spĺňať=meet-satisfy | O rovnaké=same kritériá=criterion+PLURAL .
      also:
        - M S V Vb O / S V (M Vb-O)
        - M V Vb S O / S M V Vb O
      not: pravidlami > pravidlá / pravidiel / pravidlám @preposition-takes-case(v_súlade_s,INSTRUMENTAL)
    formal-links.5:
      say: M z_hľadiska=in-terms-of@formal-link-with(z_hľadiska) nákladov=cost-noun+GENITIVE | V je=be | S rozdiel=difference medzi=between oboma=both>two možnosťami=option+PLURAL | C zanedbateľný=negligible .
      also:
        - S V (M C) / S M V C / M S V C
        - z hľadiska nákladov je medzi oboma možnosťami zanedbateľný rozdiel.
        - medzi oboma možnosťami je z hľadiska nákladov zanedbateľný rozdiel.
        - z hľadiska nákladov je medzi oboma možnosťami rozdiel zanedbateľný.
    story.1:
      say: S Ninina=nina+POSSESSIVE správa=report | V ukázala=show , | L2 že=that-clause | S2 odstraňovanie=removal divej=wild zelene=vegetation | V2 škodí=harm-verb>be+detrimental | O2 včelám=bee+PLURAL+DATIVE v=in meste=town .
      clauses: 2=O
    story.2:
      say: M vzhľadom_na=in-view-of tieto=this výsledky=result+PLURAL | V odporúčam=recommend+i | Vb vytvoriť=create | O lúku=meadow , | P2 kde=where-link | V2 budú=FUTURE môcť=can prekvitať=flourish | S2@new-subject-last poľné_kvety=wildflower+PLURAL .
      clauses: 2=in-O
    story.3:
      say: M z_dôvodu=owing-to finančných=financial obmedzení=constraint+PLURAL | V mohlo=can | S mesto=town | Vb ponúknuť=offer | O len=only cenu=prize za=for:za záhradu=garden s=with najväčším=big+SUPERLATIVE>most počtom=number:počet včiel=bee+PLURAL .
    story.4:
      say: T po=after systematickej=methodical kontrole=inspection štyridsiatich=forty záhrad=garden+PLURAL | S porotcovia=judge-contest+PLURAL | V oznámili=announce | O svoje=their:svoj rozhodnutie=decision .
    story.5:
      say: C@topic-first víťazom=winner+INSTRUMENTAL | Vb sa=REFLEXIVE | V@verb-before-new-subject stal=become>be | S@new-subject-last Omar=omar , | S2 ktorý=RELATIVE | T2 od=since apríla=april | X2 jednoducho=simply | V2 zabúdal=forget:zabúdať | V2b kosiť=cut:kosiť | O2 trávu=grass .
      clauses: 2=in-S
  questions:
    - Prečo mesto nevytvorilo lúku? | Nemalo peniaze. | Nemalo pozemok. | Pochybovalo o správe.
    - Prečo Omar vyhral? | Nekosil trávu. | Zasadil ruže. | Kúpil si včely.

careful-claims:
  title: Opatrné tvrdenia
  patterns:
    tendencies-and-appearances:
      name: Sklony a dojmy
      shape:
        - S zvykne V+ť
        - S má sklon V+ť
        - zdá sa , že S V
      notes: tendency-with(zvyknúť) tendency-with(mať_sklon) seeming-with(zdá_sa)
    partial-denial:
      name: Popretie len časti myšlienky
      shape:
        - S nemusí byť C
        - nie všetko V
        - nie že by V+l , len V
      notes: partial-denial-with(nemusí) partial-denial-with(nie) negation-before-denied
  sentences:
    tendencies-and-appearances.1:
      say: S ľudia=people so=with sedavým=sedentary zamestnaním=job:zamestnanie | V zvyknú=tend@tendency-with(zvyknúť) | Vb trpieť=suffer | O bolesťami=pain+PLURAL+INSTRUMENTAL chrbta=back-body+GENITIVE a=and únavou=fatigue+INSTRUMENTAL .
      also:
        - O V Vb S
        - ľudia so sedavým zamestnaním zvyknú trpieť únavou a bolesťami chrbta.
      not: zvyknú trpieť > zvyknú trpí / zvyknú trpeli @verb-form-after(zvyknú,INFINITIVE) / zvykne trpieť @verb-agrees
    tendencies-and-appearances.2:
      say: V zdá=seem@seeming-with(zdá_sa) | Vb sa=REFLEXIVE , | L2 že=that-clause | S2 nový=new liek=medicine | V2 zmierňuje=alleviate | O2 bolesť=pain | M2 bez=without vážnych=serious vedľajších_účinkov=side-effect+PLURAL .
      clauses: 2=S
      also:
        - V Vb , L2 S2 O2 V2 M2
        - S2 , V Vb , V2 O2 M2 ~L2
        - V Vb , L2 S2 M2 V2 O2
      not: zdá sa , že > sa zdá , že @clitic-second / zdá , že @reflexive-verb(sa) / zdá sa , aby @that-clause-with(že)
    tendencies-and-appearances.3:
      say: V zvyknem=tend+i@tendency-with(zvyknúť) | Vb dôverovať=trust | O [ svojej=my:svoj ] intuícii=intuition+DATIVE , | L2 keď=when-link | V2b sa=REFLEXIVE | V2@verb-after-clitics musím=must+i | M2 rýchlo=quickly | V2c rozhodnúť=decide .
      also:
        - (V Vb O / O V Vb) , L2 V2b V2 (M2 V2c) / L2 V2b V2 (M2 V2c) , V Vb O
        - V O Vb , L2 V2b V2 (M2 V2c) / L2 V2b V2 (M2 V2c) , V O Vb / V Vb O , L2 V2b M2 V2 V2c / L2 V2b M2 V2 V2c , V Vb O
      not: dôverovať > dôveruje / dôverovala / dôvera @verb-form-after(zvyknem,INFINITIVE)
    tendencies-and-appearances.4:
      say: S tento=this obraz=painting | X zrejme=probably:zrejme>seem@seeming-with(zrejme) | V zobrazuje=portray | O rodinu=family roľníkov=of+peasant+PLURAL | V2@infinitive-first vracajúcich=return:vracať_sa+PARTICIPLE | V2b sa=REFLEXIVE | P2 z=from poľa=field .
      clauses: 2=in-O
      also: (S V X / X S V) O V2 V2b P2
    tendencies-and-appearances.5:
      say: S študenti=student+PLURAL | Vb sa=REFLEXIVE | M ľahšie=easily+COMPARATIVE>more+likely@tendency-with(ľahšie) | V zasnívajú=daydream , | L2 keď=when-link | V2 sú=be | S2 hodiny=lesson+PLURAL | C2 dlhé=long a=and jednotvárne=monotonous .
      also:
        - S Vb (M V) , L2 (V2 S2) C2 / L2 (V2 S2) C2 , S Vb (M V)
        - študenti sa ľahšie zasnívajú, keď sú hodiny jednotvárne a dlhé.
        - L2 (V2 S2) C2 , M Vb S V / M Vb S V , L2 (V2 S2) C2
        - keď sú hodiny jednotvárne a dlhé, študenti sa ľahšie zasnívajú.
    partial-denial.1:
      say: S drahé=expensive materiály=material+PLURAL | V nemusia=not+must@partial-denial-with(nemusia) | Vb byť=be | X [ nevyhnutne=necessarily ] | C odolnejšie=durable+COMPARATIVE | M ako=than [ tie=that ] lacné=cheap .
      also: S (V X) Vb C M
      not: nemusia byť > nemusia sú @verb-form-after(nemusia,INFINITIVE) / nemusí byť @verb-agrees / nie musia byť @negative-in-verb
    partial-denial.2:
      say: X@negation-first nie=not@partial-denial-with(nie_že_by) že=that-clause | Vb by=CONDITIONAL som=AUXILIARY+i | V@verb-after-clitics bola=be | C cynická=cynical , | X2 len=only>simply | V2 potrebujem=need+i | O2 dôveryhodné=credible dôkazy=evidence .
      clauses: 2=main
      also: X Vb V C , V2 X2 O2
      not: by som bola > som by bola @clitic-cluster / bola by som @clitic-second / by som byť @past-form-for-unreal
    partial-denial.3:
      say: S nie=not@partial-denial-with(nie_všetko) všetko=everything , | O2 čo=RELATIVE | V2 môže=can | S2 firma=company | M2 legálne=legally | V2b robiť=do , | V je=be | C etické=ethical .
      clauses: 2=in-S
      also:
        - S , O2 ((V2 S2) (M2 V2b) / S2 M2 V2 V2b) , V C
        - S , O2 V2 M2 V2b S2 , V C
      not: nie všetko > nie všetci / nie každý / žiadne všetko @partial-denial-with(nie_všetko)
    partial-denial.4:
      say: V nie=not sme=be+we | C celkom=entirely@partial-denial-with(nie_celkom) presvedčení=convinced , | L2 že=that-clause | S2 výhody=advantage+PLURAL | V2 prevažujú=outweigh | O2 nad=over nevýhodami=drawback+PLURAL .
      clauses: 2=O
      also:
        - V C , L2 S2 O2 V2
        - nie celkom sme presvedčení, že výhody prevažujú nad nevýhodami.
        - L2 S2 V2 O2 , V C
    partial-denial.5:
      say: S najerudovanejší=knowledgeable+SUPERLATIVE odborníci=expert+PLURAL | V nie=not sú=be | T vždy=always@partial-denial-with(nie_vždy) | C najlepšími=good+SUPERLATIVE učiteľmi=teacher+PLURAL+INSTRUMENTAL .
      also:
        - C V T S
        - najerudovanejší odborníci nie vždy sú najlepšími učiteľmi.
        - nie vždy sú najerudovanejší odborníci najlepšími učiteľmi.
        - S T V C
    story.1:
      say: S Leo=leo | M s=with obavami=fear:obava>apprehensive | V požiadal=ask-request | O Sáru=sara | Ob o=about>for úprimný=candid názor=opinion na=on prvú=first kapitolu=chapter svojho=his:svoj románu=novel .
    story.2:
      say: X@negation-first nie=not že=that-clause | Vb by=CONDITIONAL | S tá=that kapitola=chapter | V bola=be | C zlá=bad , | L2 ale=but | S2 tvoja=your hrdinka=heroine | V2 býva=be:bývať+HABITUAL>tend+be | C2 strašne=terribly sarkastická=sarcastic .
      clauses: 2=main
    story.3:
      say: S to=that | V nemusí=not+must>not+necessarily | Vb byť=be | C nedostatok=flaw , | L2 keďže=because:keďže | X2 zároveň=also:zároveň | T2 každý=every deň=day | V2 zachraňuje=save:zachraňovať+she | O2 životy=life+PLURAL .
    story.4:
      say: S Sára=sara | V čítala=read | M ďalej=far+COMPARATIVE>continue | L2 a=and | V2 zistila=discover:zistiť , | L3 že=that-clause | S3 hrdinka=heroine | V3 má=have | O3 zábudlivého=forgetful manžela=husband s=with gitarou=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: L2 keď=when-link>on-reflection | O2@pronoun-before-verb o=about tom=it>on-reflection | V2 tak=thus uvažujem=wonder+i>on-reflection , | V zdá=seem | Vb sa=REFLEXIVE | E mi=i+DATIVE , | L3 že=that-clause | V3 je=be | S3 to=it>she | C3 veľmi=very vnímavá=perceptive žena=woman s=with nesmiernou=immense trpezlivosťou=patience .
      clauses: 3=S
  questions:
    - Čo Sára najprv kritizuje? | Hrdinkin sarkazmus. | Pomalý dej. | Dlhé opisy.
    - Prečo Sára zmení názor? | Spozná v hrdinke seba. | Leo kapitolu prepíše. | Omar knihu pochváli.

negotiating:
  title: Vyjednávanie
  patterns:
    setting-terms:
      name: Podmienky dohody
      shape:
        - S V pod podmienkou , že S V
        - S V za predpokladu , že S V
      notes: provided-with(pod_podmienkou) provided-with(za_predpokladu) word-needed(že)
    taking-precautions:
      name: Poistka proti tomu, čo sa môže pokaziť
      shape:
        - S V pre prípad , že by S V+l
        - S V , inak S V
      notes: in-case-with(pre_prípad) otherwise-with(inak)
  sentences:
    setting-terms.1:
      say: O@topic-first zmluvu=contract | V podpíšeme=sign+we+FUTURE | L2 pod_podmienkou=on-condition-that@provided-with(pod_podmienkou) , že=that-clause | V2 opravíte=repair+you:vy | O2 potrubie=plumbing .
      also:
        - V O L2 V2 O2 / L2 V2 O2 , (O V)
        - (O V) L2 O2 V2
      not: že opravíte > aby opravíte / čo opravíte @fixed-pair(pod_podmienkou,že) / že opraviť @verb-agrees
    setting-terms.2:
      say: V vymením=swap+i+FUTURE | Vb si=REFLEXIVE | M@pronoun-early s=with tebou=you | O zmenu=shift | L2 za_predpokladu=provided-that@provided-with(za_predpokladu) , že=that-clause | O2 [ to=it ] | T2 vopred=beforehand | V2 povieš=tell+you | R2 vedúcej=manager:vedúca+DATIVE .
      also:
        - (V Vb (M O) / O Vb (M V)) L2 O2 (T2 V2 R2) / L2 O2 (T2 V2 R2) , (V Vb (M O) / Vb M V O)
        - (O Vb V M / M Vb (O V)) L2 O2 (T2 V2 R2)
    setting-terms.3:
      say: S návštevníci=visitor+PLURAL | V smú=may-allowed | Vb vstúpiť=enter:vstúpiť | P do=into laboratória=laboratory | L2 pod_podmienkou=on-condition-that@provided-with(pod_podmienkou) , že=that-clause | V2 budú=FUTURE+they dodržiavať=comply | O2 bezpečnostné=safety:bezpečnostný pravidlá=rule+PLURAL .
      also:
        - (S V P Vb / P V S Vb) L2 V2 O2 / L2 V2 O2 , (V S) Vb P
        - L2 V2 O2 , (V S) P Vb / P V Vb S L2 V2 O2
    setting-terms.4:
      say: O@topic-first [ svoj=her:svoj ] dom=house | V odkázala=bequeath+she | R mestu=to+town+DATIVE | L2 pod_podmienkou=on-condition-that@provided-with(pod_podmienkou) , že=that-clause | V2b sa=REFLEXIVE | V2@verb-after-clitics stane=become+it | C2 knižnicou=library+INSTRUMENTAL .
      also:
        - (O V R) L2 V2b V2 C2 / L2 V2b V2 C2 , V (O R)
        - L2 V2b V2 C2 , O V R
      not: že sa stane > že stane sa @clitic-second / aby sa stane @fixed-pair(pod_podmienkou,že) / že sa stať @verb-agrees
    setting-terms.5:
      say: S banka=bank | V bude=FUTURE | O projekt=project | Vb financovať=finance-verb | L2 za_predpokladu=provided-that@provided-with(za_predpokladu) , že=that-clause | O2@pronoun-early naň=on+it | V2 bude=FUTURE | V2b dohliadať=oversee | S2@new-subject-last skúsený=experienced inžinier=engineer .
      also: (S V (O Vb) / S O V Vb / O V S Vb) L2 (O2 V2 V2b S2 / S2 (O2 V2) V2b) / L2 O2 V2 V2b S2 , (S V) (O Vb)
      not: že > aby / čo / či @fixed-pair(za_predpokladu,že)
    taking-precautions.1:
      say: V nechajte=keep+IMPERATIVE | Vb si=REFLEXIVE | O kópiu=copy dohody=of+agreement | L2 pre_prípad=in-case@in-case-with(pre_prípad) , že=that-clause | V2b by=CONDITIONAL si=REFLEXIVE | O2 to=it | S2 dodávateľ=contractor | V2 rozmyslel=change-mind .
      also:
        - (V Vb O / O Vb V) L2 V2b O2 (S2 V2) / L2 V2b O2 S2 V2 , (Vb V) O
        - L2 V2b O2 V2 S2 , (Vb V) O
      not: by si to > si by to / to by si / by to si @clitic-cluster
    taking-precautions.2:
      say: O@topic-first rezerváciu=booking | V musíme=must+we | Vb potvrdiť=confirm | T@focus-last dnes=today , | L2 inak=otherwise@otherwise-with(inak) | V2 prídeme=forfeit+we+FUTURE | O2 o=about>PART zálohu=deposit .
      clauses: 2=main
      also:
        - (O V T Vb / V (O Vb T) / T V (Vb O)) , L2 V2 O2
        - O T V Vb , L2 V2 O2
      not: inak > iný / iné / aby @otherwise-with(inak)
    taking-precautions.3:
      say: V priniesla=bring | Vb som=AUXILIARY+i | O niekoľko=a-few vzoriek=sample+PLURAL | L2 pre_prípad=in-case@in-case-with(pre_prípad) , že=that-clause | V2b by=CONDITIONAL | S2 klienti=client+PLURAL | V2 chceli=want | V2c porovnať=compare | O2 farby=color+PLURAL .
      also:
        - V Vb O L2 V2b (S2 V2) (V2c O2) / L2 V2b (S2 V2) V2c O2 , (Vb V) O
        - O Vb V L2 V2b (S2 V2) (V2c O2) / L2 V2b (S2 V2) O2 V2c , (Vb V) O
      not: chceli > chce / chcieť @verb-form-after(by,PAST) / chcel @verb-agrees
    taking-precautions.4:
      say: P na=on>at tomto=this trhu=market | V musíš=must+you | Vb vyjednávať=haggle | O [ o=about>haggle cene=price>haggle ] , | L2 inak=otherwise@otherwise-with(inak) | V2 zaplatíš=pay+you+FUTURE | O2 dvakrát=twice toľko=as+much:toľko .
      clauses: 2=main
      also: (P V (Vb O) / V (P Vb O)) , L2 V2 O2
    taking-precautions.5:
      say: X [ prosím=please ] , | V sformulujte=formulate+IMPERATIVE | O [ svoje=your:svoj ] požiadavky=requirement+PLURAL | M jasne=clearly:jasne , | L2 inak=otherwise@otherwise-with(inak) | V2 budú=FUTURE | T2 od=from:od začiatku=outset | V2b vznikať=arise:vznikať>exist | S2@new-subject-last nedorozumenia=misunderstanding+PLURAL .
      clauses: 2=main
      also:
        - (X , (V O M) / V , X , (O M) / V O M , X) , L2 ((V2 T2) V2b S2 / V2 V2b (S2 T2))
        - (X , (V O M) / V , X , (O M) / V (O M) , X) , L2 (S2 V2 (V2b T2) / V2 T2 V2b S2)
        - (O , X , (V M) / V O , X , M) , L2 ((V2 T2) V2b S2 / V2 V2b (S2 T2))
    story.1:
      say: S Mia=mia | Vb si=REFLEXIVE | V chcela=want | Vc prenajať=rent-verb | O prázdnu=empty dielňu=workshop pána_Silvu=mr-silva+GENITIVE , | L2 ale=but | V2 obávala=fear-verb | V2b sa=REFLEXIVE , | L3 že=that-clause | S3 cena=price | V3 bude=be+FUTURE | C3 neúnosná=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V pripravila=prepare+she | Vb si=REFLEXIVE | O prepracovaný=elaborate prejav=speech | L2 pre_prípad=in-case , že=that-clause | V2b by=CONDITIONAL | M2 s=with ním=he | V2 musela=must+she | V2c vyjednávať=haggle .
    story.3:
      say: V môžete=may-allowed:môcť+you:vy | O ju=she>it | Vb používať=use | M zadarmo=for-free | L2 pod_podmienkou=on-condition-that , že=that-clause | M2@pronoun-early so=with mnou=i | V2 budete=FUTURE+you:vy | T2 v=on:v nedeľu=sunday | V2b piť=drink | O2 čaj=tea .
    story.4:
      say: V musíte=must+you:vy | R mi=i+DATIVE | Vb dovoliť=let | Vc nosiť=bring:nosiť | O@object-after-verb koláč=cake:koláč , | L2 inak=otherwise | O2@topic-before-comment vašu=your:váš ponuku=offer-noun | V2 nemôžem=not+can+i | V2b prijať=accept .
      clauses: 2=main
    story.5:
      say: S ich=their nedeľný=sunday:nedeľný čaj=tea | Vb sa=REFLEXIVE | V stal=become | C jediným=only-adj stretnutím=appointment:stretnutie , | P2 na=for:na ktoré=RELATIVE | S2 Mia=mia | T2 nikdy=never | V2 nemeškala=not+be+late:meškať .
      clauses: 2=in-C
  questions:
    - Čo chce pán Silva na oplátku? | Spoločnosť každú nedeľu. | Pomoc v záhrade. | Malé nájomné.
    - Na čom Mia trvá? | Že bude nosiť koláč. | Že vymaľuje steny. | Že podpíšu zmluvu.

drama:
  title: Dráma
  patterns:
    instant-succession:
      name: Jedna udalosť hneď po druhej
      shape:
        - sotva S V+l , S V+l
        - len čo S V+l , S V+l
      notes: as-soon-as-with(sotva) as-soon-as-with(len_čo) perfective-for-whole
    not-until-then:
      name: Dôraz na to, ako neskoro sa niečo stane
      shape:
        - až keď S V , S V
        - až po T S V
      notes: only-after-with(až) particle-before-focus(až)
  sentences:
    instant-succession.1:
      say: L2 sotva=no-sooner@as-soon-as-with(sotva) | V2b sme=AUXILIARY+we | V2@verb-after-clitics nastúpili=climb:nastúpiť | P2 do=into kanoe=canoe , | V začalo=begin+it | Vb sa=REFLEXIVE | Vc potápať=sink-verb .
      also:
        - L2 V2b P2 V2 , V Vb Vc / V Vb Vc , L2 V2b V2 P2
        - sotva sme nastúpili, kanoe sa začalo potápať.
      not: sme nastúpili > nastúpili sme @clitic-second / nastúpime @tense-matches-time / sme nastúpiť @form-needed(PAST)
    instant-succession.2:
      say: L2 len_čo=as-soon-as>no-sooner@as-soon-as-with(len_čo) | S2 búrka=storm | V2 dorazila=reach | P2 do=to mesta=town , | S svetlá=light-lamp+PLURAL | V začali=begin | Vb blikať=flicker .
      also:
        - L2 (S2 V2 P2) , (S V Vb / V (Vb S)) / S V Vb , L2 (S2 V2 P2)
        - S , L2 S2 V2 P2 , V Vb
    instant-succession.3:
      say: L2 sotva=hardly@as-soon-as-with(sotva) | V2b som=AUXILIARY+i | V2@verb-after-clitics otvoril=open | O2 bránu=gate , | V@verb-before-new-subject zaútočila=attack | O na=on mňa=i | S@new-subject-last zúrivá=ferocious hus=goose .
      also: L2 V2b (V2 O2) , (V O S / S (O V)) / S O V , L2 V2b V2 O2
      not: som otvoril > otvoril som @clitic-second / otvorím @tense-matches-time / som otvorila @form-matches-speaker
    instant-succession.4:
      say: L2 sotva=no-sooner@as-soon-as-with(sotva) | V2 kúpili=buy+they | O2 akcie=share-stock+PLURAL , | S [ ich=their ] cena=price | Vb sa=REFLEXIVE | V prepadla=plummet .
      also: L2 (V2 O2) , (S Vb V / V Vb S) / S Vb V , L2 (V2 O2)
      not: kúpili > kúpia @tense-matches-time / kúpiť @form-needed(PAST) / mali kúpili @word-not-needed(mali)
    instant-succession.5:
      say: L2 sotva=barely@as-soon-as-with(sotva) | S2 Tom=tom | V2 položil=put | O2 rybu=fish | P2 na=on stôl=table , | V@verb-before-new-subject vrhla=pounce | Vb sa=REFLEXIVE | O na=on ňu=she>it | S@new-subject-last mačka=cat .
      also:
        - (L2 (S2 V2) / S2 L2 V2) (O2 P2) , (V Vb O S / S Vb (O V)) / S Vb O V , L2 S2 V2 (O2 P2)
        - sotva Tom položil rybu na stôl, mačka sa na ňu vrhla.
    not-until-then.1:
      say: L2 až=only:až@only-after-with(až) keď=when-link>after | V2b som=AUXILIARY+i | V2@verb-after-clitics zaplatil=pay , | V uvedomil=realize | Vb som=AUXILIARY+i si=REFLEXIVE , | C3 aký=how:aký | V3b som=AUXILIARY+i | V3@verb-after-clitics bol=be | C3b naivný=naive .
      clauses: 3=O
      also: L2 V2b V2 , (V Vb) , C3 (V3b V3 C3b / C3b V3b V3) / V Vb , C3 (V3b V3 C3b / C3b V3b V3) , L2 V2b V2 / C3 V3b V3 C3b , Vb V , L2 V2b V2
      not: až keď > až kedy @word-for-this-sense(keď,kedy) / až po / až pri @when-with(keď)
    not-until-then.2:
      say: L2 až=only:až>until@only-after-with(až) keď=when-link | V2b sa=REFLEXIVE | S2 hmla=fog | V2 rozplynula=clear-disperse , | V uvideli=see:uvidieť | Vb sme=AUXILIARY+we | O siluetu=silhouette hradu=of+castle .
      also:
        - L2 V2b V2 S2 , V Vb O / (O Vb V / V Vb O) , L2 V2b (S2 V2)
        - L2 V2b (S2 V2) , Vb V O
      not: až keď > nie až keď @word-not-needed(nie) / až kedy @word-for-this-sense(keď,kedy) / až po @when-with(keď)
    not-until-then.3:
      say: T@emphasis-first až=only:až@only-after-with(až) po=after dlhom=long vyšetrovaní=investigation | S riaditeľ=director | V priznal=admit , | L2 že=that-clause | V2 bral=take:brať | O2 úplatky=bribe+PLURAL .
      clauses: 2=O
      also:
        - (T V S / S (T V)) , L2 V2 O2 / S V , L2 V2 O2 , T / L2 V2 O2 , (V S) T
        - (T (S V) / S (T V)) , L2 O2 V2
      not: až po > po až @word-before-word(až,po) / až keď / až potom @after-with(po)
    not-until-then.4:
      say: S tieto=this semená=seed+PLURAL | V vyklíčia=sprout+FUTURE , | L2 až=only:až>until@only-after-with(až) keď=when-link | V2 bude=be+FUTURE | S2 pôda=soil | C2 dosť=enough teplá=warm .
      also: S V , L2 S2 V2 C2 / L2 (V2 S2) C2 , (S V)
    not-until-then.5:
      say: L2 až=only:až@only-after-with(až) keď=when-link | V2 dorazíte=reach+you-plural | P2 na=to:na vrchol=summit , | V uvidíte=see:uvidieť+you-plural+FUTURE | O celú=whole panorámu=panorama .
      also:
        - (V O) , L2 V2 P2
        - L2 P2 V2 , V O
    story.1:
      say: L2 sotva=no-sooner | S2 Leo=leo | V2 dorazil=reach | P2 na=to:na most=bridge , | V uvidel=see:uvidieť+he | P v=in rieke=river | O@focus-last malú=small ruku=hand .
    story.2:
      say: M@manner-before-verb inštinktívne=instinctively | Vb sa=REFLEXIVE | V@verb-after-clitics vrhol=plunge+he | P do=into ľadovej=icy vody=water | L2 a=and | M2@manner-before-verb urputne=fiercely | V2 bojoval=fight | O2 s=with>against prúdom=current-water .
      clauses: 2=main
    story.3:
      say: L2 až=only:až keď=when-link>after | V2 doplával=swim:doplávať+he | P2 späť=back , | V všimol=notice+he | Vb si=REFLEXIVE , | L3 že=that-clause | V3 zachránil=rescue+he | O3 veľkú=large bábiku=doll .
      clauses: 3=O
    story.4:
      say: S situácia=situation | Vb sa=REFLEXIVE | V zdala=seem | C smiešna=ludicrous , | L2 kým=until | P2@pronoun-early k=toward nemu=he | M2 v=in slzách=tear+PLURAL | V2@verb-before-new-subject nepribehla=not+run:pribehnúť>come+run | S2@new-subject-last Sárina=sara+POSSESSIVE malá=small dcéra=daughter .
    story.5:
      say: O@topic-first tú=that bábiku=doll | V hľadala=search+she | T@duration-after-verb celý=whole>all deň=day , | L2 takže=so:takže | T2 teraz=now | V2 si=be+you | C2 jej=her hrdina=hero .
      clauses: 2=main
  questions:
    - Čo Leo vytiahol z rieky? | Bábiku. | Dieťa. | Psa.
    - Koho záchrana najviac potešila? | Sárinu dcéru. | Tomovu mladšiu sestru. | Miinu šéfku.

likeness:
  title: Podobnosť
  patterns:
    imagined-likeness:
      name: Prirovnanie k niečomu vymyslenému
      shape: S V , akoby S V+l
      notes: as-if-with(akoby) past-form-for-unreal
      forms: akoby som bol, akoby si bol, akoby bol
    drawing-a-parallel:
      name: Hľadanie paralely
      shape:
        - tak ako S V , aj S V
        - S V , tak ako S V
      notes: just-as-with(tak_ako) parallel-halves
  sentences:
    imagined-likeness.1:
      say: V rozpráva=talk+he | Vb sa=REFLEXIVE | O s=with>to kolegami=colleague+PLURAL , | L2 akoby=as-if@as-if-with(akoby) | V2 boli=be+they | C2 jeho=his podriadení=subordinate+PLURAL .
      also:
        - O Vb V , L2 V2 C2
        - O Vb V , L2 V2 C2
      not: boli > sú / byť @past-form-for-unreal / by boli @word-not-needed(by)
    imagined-likeness.2:
      say: M@manner-before-verb samoľúbo=smugly | Vb sa=REFLEXIVE | V@verb-after-clitics usmiala=smile+she , | L2 akoby=as-if@as-if-with(akoby) | O2@topic-before-comment odpoveď=answer-noun | V2 poznala=know:poznať+she | T2@focus-last od=from:od začiatku=beginning .
      also: (M Vb V / V Vb M) , L2 (O2 V2 T2)
    imagined-likeness.3:
      say: M prečo=why | Vb [ sa=REFLEXIVE ] | O na=on>at mňa=i | V pozeráš=look+you , | L2 akoby=as-if@as-if-with(akoby) | V2b som=AUXILIARY+i | V2@verb-after-clitics povedal=say | O2 niečo=something netaktné=insensitive ?
      also:
        - M Vb V O , L2 V2b V2 O2
        - M Vb (O V) , L2 V2b O2 V2
      not: som povedal > poviem @past-form-for-unreal / povedal som @clitic-second / som povedala @form-matches-speaker
    imagined-likeness.4:
      say: S stará=old práčka=washing-machine | V rachotí=rumble , | L2 akoby=as-if@as-if-with(akoby) | P2 cez=through kuchyňu=kitchen | V2@verb-before-new-subject prechádzal=pass | S2@new-subject-last vlak=train .
      also: S V , L2 (P2 V2 S2)
      not: prechádzal > prechádza / prechádzať @past-form-for-unreal / prechádzala @verb-agrees-gender
    imagined-likeness.5:
      say: O@topic-first vodu=water | V používame=use+we | M [ tak=thus ] , | L2 akoby=as-if@as-if-with(akoby) | V2 boli=be | S2 zdroje=resource+PLURAL našej=our planéty=planet+GENITIVE | C2 neobmedzené=limitless .
      also:
        - (O V) M , L2 (V2 S2) C2
        - (O V) M , L2 V2 C2 S2
    drawing-a-parallel.1:
      say: L2 tak_ako=just-as@just-as-with(tak_ako) | S2 bežec=runner | V2 potrebuje=need | O2 výdrž=stamina , | S [ aj=also>thus ] spisovateľ=writer | V potrebuje=need | O trpezlivosť=patience .
      also:
        - L2 (S2 V2) O2 , (S V) O / S V O , L2 S2 V2 O2
        - S V O , L2 V2 S2 O2
        - S V O , L2 S2 O2 ~V2
      not: tak_ako > akoby @word-for-this-sense(tak_ako,akoby) / taký / než @just-as-with(tak_ako)
    drawing-a-parallel.2:
      say: L2 tak_ako=just-as@just-as-with(tak_ako) | S2 pieseň=song | V2 môže=can | V2b vyvolať=evoke | O2 spomienky=memory-recollection+PLURAL , | V@verb-before-new-subject dokáže=can:dokázať | O to=it@stand-in-word(to) | S@new-subject-last aj=also>thus známa=familiar vôňa=smell-noun .
      also:
        - L2 (V2 O2 V2b S2 / (S2 V2) V2b O2 / O2 V2 V2b S2) , (V O S / S O V)
        - L2 (S2 V) V2b O2 , V2 O S
        - S V2 V2b O2 , L2 O V S2
    drawing-a-parallel.3:
      say: L2 tak_ako=just-as@just-as-with(tak_ako) | S2 parazity=parasite+PLURAL | V2 oslabujú=weaken | O2 strom=tree , | S [ aj=also>thus ] klamstvo=deceit | V oslabuje=weaken | O priateľstvo=friendship .
      also:
        - L2 (S2 V2) O2 , (S V) O / S V O , L2 S2 V2 O2
        - S V O , L2 S2 O2 ~V2
        - S V O , L2 V2 S2 O2
      not: tak_ako > akoby @word-for-this-sense(tak_ako,akoby) / také / než @just-as-with(tak_ako)
    drawing-a-parallel.4:
      say: L2 tak_ako=just-as@just-as-with(tak_ako) | V2b som=AUXILIARY+i sa=REFLEXIVE | S2 [ ja=i ] | V2 učila=learn:učiť_sa | O2 od=from:od [ svojej=my:svoj ] predchodkyne=predecessor:predchodkyňa , | S [ aj=also>thus ] vy=you:vy | Vb sa=REFLEXIVE | V budete=FUTURE | Vc učiť=learn:učiť_sa | O odo=from:od@form-of-word(od,odo) mňa=i .
      also:
        - L2 V2b (S2 V2) O2 , (S Vb V Vc / V Vb (S Vc)) O / S Vb V Vc O , L2 V2b (S2 V2) O2
        - L2 V2b (S2 V2) O2 , S Vb (V O Vc / O V Vc) / L2 S2 V2b V2 O2 , S Vb V Vc O
    drawing-a-parallel.5:
      say: S deti=child+PLURAL | V hľadajú=look-for>rely | O istotu=reassurance | P u=at:u>on [ svojich=their:svoj ] rodičov=parent+PLURAL , | L2 tak_ako=just-as@just-as-with(tak_ako) | S2 rastliny=plant+PLURAL | V2 [ hľadajú=look-for>rely ] | O2 svetlo=light .
      also: S (V O P) , L2 S2 V2 O2 / L2 S2 V O2 , S V2 (O P)
      not: tak_ako > akoby @word-for-this-sense(tak_ako,akoby) / také / než @just-as-with(tak_ako)
    story.1:
      say: S Tomova=tom+POSSESSIVE nová=new učnica=apprentice:učnica | V zízala=stare | O na=on>at svoju=her:svoj spálenú=burn+PARTICIPLE omáčku=sauce , | L2 akoby=as-if | V2@verb-before-new-subject nastal=happen:nastať>end-verb | S2@new-subject-last koniec=end sveta=world .
    story.2:
      say: L2 tak_ako=just-as | V2b sa=REFLEXIVE | S2 dieťa=child | V2 učí=learn:učiť_sa | V2c chodiť=walk:chodiť | M2 padaním=by+fall:padať+VERBAL_NOUN , | S aj=also>thus kuchár=cook-noun | Vb sa=REFLEXIVE | V učí=learn:učiť_sa | M na=on>through chybách=mistake+PLURAL .
    story.3:
      say: V vytiahol=take-out+he | O úplne=completely čiernu=black panvicu=frying-pan | L2 a=and | V2 držal=hold | O2 ju=she>it , | L3 akoby=as-if | S3@clitic-second to=it | V3 bol=be | C3 vzácny=precious drahokam=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@topic-first túto=this | Vb som=AUXILIARY+i | V@verb-after-clitics spálil=burn | T vo=on:v svoj=my:svoj prvý=first deň=day v=in kuchyni=kitchen>cook-noun | L2 a=and | S2 hasiči=firefighter+PLURAL | V2 museli=must | V2b prísť=come | M2 dvakrát=twice .
      clauses: 2=main
    story.5:
      say: V zasmiala=laugh:zasmiať_sa+she | Vb sa=REFLEXIVE , | V2 začala=begin | M2 odznova=again:odznova | L3 a=and | P3 nad=over sporákom=stove | T3 teraz=now | V3@verb-before-new-subject visia=hang | S3@new-subject-last dve=two čierne=black panvice=frying-pan+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Prečo bola učnica nešťastná? | Spálila omáčku. | Rozbila tanier. | Tom na ňu nakričal.
    - Kto zničil tú starú panvicu? | Tom. | Omar. | Nina.

degrees:
  title: Otázka miery
  patterns:
    even-less-likely:
      name: Vylúčenie niečoho ešte menej pravdepodobného
      shape: S ne+V ani O , nieto ešte O
      notes: let-alone-with(nieto_ešte) negative-concord(ani) repeat-left-out
    correcting-an-impression:
      name: Oprava mylného dojmu
      shape:
        - S ani zďaleka ne+V , naopak , V
        - S nie je ani tak C , ako skôr C
      notes: far-from-with(ani_zďaleka) not-so-much-with(ani_tak_…_ako) negative-concord(ani)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X sotva=barely | V vie=can:vedieť | Vb uvariť=boil | O vajce=egg , | L2 nieto=let-alone@let-alone-with(nieto_ešte) [ ešte=let-alone+PART ] | V2 pripraviť=prepare | O2 zložitú=elaborate:zložitý večeru=dinner .
      clauses: 2=main
      also:
        - S V (X Vb) O , L2 V2 O2
        - S (X V Vb / V X Vb) O , L2 O2 ~V2
      not: pripraviť > pripravil / príprava / pripravený @verb-form-after(vie,INFINITIVE)
    even-less-likely.2:
      say: V nemám=not+have+i | O čas=time | Vb prečítať=read:prečítať | Ob [ ani=even:ani ] synopsu=synopsis , | L@let-alone-with(nieto_ešte) nieto=let-alone@let-alone-with(nieto_ešte) [ ešte=let-alone+PART ] | Oc celý=whole scenár=screenplay .
      also:
        - nemám ani čas prečítať synopsu, nieto ešte celý scenár.
        - nemám čas ani prečítať synopsu, nieto ešte celý scenár.
        - Ob V O Vb , L Oc
      not: nieto ešte > ešte nieto @fixed-expression(nieto_ešte) / nechať ešte / niečo ešte @let-alone-with(nieto_ešte)
    even-less-likely.3:
      say: V nemôžeme=not+can+we | Vb si=REFLEXIVE | Vc dovoliť=afford | O [ ani=even:ani ] byt=apartment na=on predmestí=suburb>suburban , | L@let-alone-with(nieto_ešte) nieto=let-alone@let-alone-with(nieto_ešte) [ ešte=let-alone+PART ] | Ob dom=house na=on nábreží=waterfront .
      also: O Vb V Vc , L Ob
      not: nemôžeme si > môžeme si @negative-concord(ani) / si nemôžeme @clitic-second / nemôžeme sa @reflexive-verb(si)
    even-less-likely.4:
      say: S ani=even:ani@negative-concord(ani) profesionál=professional-noun | Vb by=CONDITIONAL | V nedokázal=not+can:dokázať | Vc pracovať=work | M s=with takou=such presnosťou=precision , | L@let-alone-with(nieto_ešte) nieto=let-alone@let-alone-with(nieto_ešte) [ ešte=let-alone+PART ] | Sb@focus-last amatér=amateur .
      also:
        - M Vb V Vc S , L Sb / S Vb M V Vc , L Sb / S , L Sb , Vb V Vc M
        - M Vb S V Vc , L Sb / S Vb V M Vc , L Sb
    even-less-likely.5:
      say: T nikdy=never | V neprejavil=not+show:prejaviť+he | O [ žiadnu=none>any ] ľútosť=remorse , | L2 nieto=let-alone@let-alone-with(nieto_ešte) [ ešte=let-alone+PART ] aby=so-that | V2b sa=REFLEXIVE | V2@verb-after-clitics ospravedlnil=apologize | O2 za=for:za [ svoje=his:svoj ] neodpustiteľné=inexcusable správanie=behavior .
      also: (T V O) , L2 V2b (V2 O2)
    correcting-an-impression.1:
      say: S dedinčania=villager+PLURAL | X ani_zďaleka=far-from@far-from-with(ani_zďaleka) | V neboli=not+be | C nepriateľskí=hostile , | L2 [ naopak=but-rather:naopak ] , | V2 pozvali=invite | O2 nás=we | P2 na=to:na spoločné=together:spoločný>share jedlo=meal .
      clauses: 2=main
      also: (S V X / X V S) C , L2 , V2 O2 P2
      not: neboli > boli @negative-concord(ani_zďaleka) / nie boli @negative-in-verb / nebol @verb-agrees
    correcting-an-impression.2:
      say: S hodnota=value tohto=this prsteňa=of+ring | V nie=not je=be | C [ ani=even:ani ] tak=so-degree@not-so-much-with(ani_tak_…_ako) finančná=financial , | Cb ako=as [ skôr=rather:skôr ] citová=sentimental:citový .
      not: ako skôr > že skôr / od skôr / aby skôr @fixed-pair(ani_tak,ako)
    correcting-an-impression.3:
      say: S tieto=this byrokratické=bureaucratic postupy=procedure+PLURAL | X ani_zďaleka=far-from@far-from-with(ani_zďaleka) | V nešetria=not+save-economize | O čas=time , | L2 [ naopak=but-rather:naopak ] , | M2@manner-before-verb nesmierne=enormously | E2 nám=we+DATIVE>our | V2@verb-after-clitics komplikujú=complicate | O2 prácu=work-noun .
      clauses: 2=main
      also:
        - S (X V O / O X V) , L2 , (M2 E2 (V2 O2) / O2 E2 M2 V2 / V2 E2 (O2 M2))
        - S V X O , L2 , M2 E2 V2 O2
    correcting-an-impression.4:
      say: S jej=her úspech=success | V nepramení=not+come:prameniť | M [ ani=even:ani ] tak=so-degree@not-so-much-with(ani_tak_…_ako) zo=from šťastia=luck , | Mb ako=as [ skôr=rather:skôr ] zo=from svedomitej=conscientious práce=work-noun .
    correcting-an-impression.5:
      say: S vaša=your:váš kniha=book | X ani_zďaleka=far-from@far-from-with(ani_zďaleka) | V nie=not je=be | C povrchná=superficial , | L2 [ naopak=but-rather:naopak ] , | V2 nastoľuje=raise-question | O2 hlboké=profound otázky=question+PLURAL o=about nespravodlivosti=injustice .
      clauses: 2=main
      also: (S V X / X V S) C , L2 , V2 O2
      not: nie je > je @negative-concord(ani_zďaleka) / je nie @word-before-word(nie,je) / nie sú @verb-agrees
    story.1:
      say: T pred=before svojou=her:svoj prvou=first verejnou=public prednáškou=lecture | Vb sa=REFLEXIVE | S Nina=nina | V nedokázala=not+can:dokázať | Vc uvoľniť=relax:uvoľniť_sa , | L2 nieto_ešte=let-alone | V2 zaspať=fall-asleep>sleep .
      clauses: 2=main
    story.2:
      say: V nebojím=not+worry+i>not+afraid+i | Vb sa=REFLEXIVE | O ani=even:ani tak=so-degree hovorenia=speak+VERBAL_NOUN , | Ob ako=as skôr=rather:skôr otázok=question+PLURAL toho=that výstredného=eccentric profesora=professor .
    story.3:
      say: M na=to:na jej=her zdesenie=dismay | Vb sa=REFLEXIVE | S profesor=professor | T celú=whole>throughout prednášku=lecture | V mračil=frown | L2 a=and | T2 potom=then | V2 zdvihol=raise | O2 ruku=hand .
      clauses: 2=main
    story.4:
      say: O@topic-first jej=her výskum=research | X ani_zďaleka=far-from | V@focus-last nekritizoval=not+criticize+he , | L2 naopak=but-rather:naopak , | V2 nazval=call-name | O2 ho=he>it | C2 podnetným=insightful | L3 a=and | V3 ponúkol=offer | R3 jej=she+DATIVE | O3 spoluprácu=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V mračil=frown+he | Vb sa=REFLEXIVE | L2 len=only preto=so>because , že=that-clause>because | V2b si=REFLEXIVE | V2@verb-after-clitics nechal=leave-behind+he | O2 okuliare=glasses | P2 vo=in>on vlaku=train .
  questions:
    - Čo profesor ponúkol? | Že bude s Ninou spolupracovať. | Že vydá jej prednášku. | Že opraví jej chyby.
    - Prečo sa profesor mračil? | Nemal okuliare. | Zle počul. | Bolela ho hlava.
