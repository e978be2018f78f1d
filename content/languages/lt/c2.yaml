understatement:
  title: Santūri kalba
  patterns:
    double-negative:
      name: Teigimas neigiant priešybę
      shape:
        - S nėra ne+C
        - S ne be C
        - negaliu sakyti , kad ne+V
      notes: double-negative understatement-with(ne_be)
      forms:
        - įmanomas → nėra neįmanomas
        - turi privalumų → ne be privalumų
    dry-irony:
      name: Santūri ironija
      shape:
        - S vargu ar V O
        - S V anaiptol ne C
      notes: understatement-with(vargu_ar) understatement-with(anaiptol_ne)
  sentences:
    double-negative.1:
      say: S kainų=price+PLURAL svyravimai=fluctuate:svyravimas | T šiuo=this metų=year laiku=time | V nėra=not+be@double-negative | C neįprasti=unusual .
      also: T S V C / S V C T / T V C S
      not: neįprasti > neįprastas / neįprastos / neįprastų @adjective-agrees
    double-negative.2:
      say: S jūsų=your:jūsų pasiūlymas=proposal | C ne=not@double-negative be=without privalumų=merit+PLURAL , | L2 tačiau=but:tačiau | E2 [ jam=it:jis+DATIVE ] | V2 reikia=need | O2 realesnio=realistic+more biudžeto=budget .
      clauses: 2=main
      also: S C , L2 (V2 E2 O2 / E2 O2 V2)
      not: ne be privalumų > be ne privalumų @word-before-word(ne,be) / ne be privalumai / ne be privalumus @preposition-takes-case(be,GENITIVE)
    double-negative.3:
      say: S [ šių=this ] dviejų=two šeimų=family+PLURAL susitaikymas=reconciliation | V nėra=not+be@double-negative | C neįmanomas=impossible | T net=even [ ir=also:ir ] dabar=now .
      also: (S T) V C / T V C S
      not: neįmanomas > neįmanomi / neįmanomos / neįmanomo @adjective-agrees
    double-negative.4:
      say: S [ aš=i ] | V negaliu=not+can | Vb sakyti=say , | L2 kad=that-clause | V2 nejaučiu=not+feel:jausti+i@double-negative | O2 [ jokios=none ] nostalgijos=nostalgia | R2 studijų=study-noun:studijos>student metams=year .
      clauses: 2=O
      also:
        - S V Vb , L2 (V2 O2 R2)
        - V Vb , L2 S (V2 O2 R2)
    double-negative.5:
      say: S tokios=such varginančios=arduous kelionės=journey pavojai=risk:pavojus+PLURAL | E mums=we+DATIVE | V nėra=not+be@double-negative | C nežinomi=not+know+PASSIVE>unaware .
      also: E (S V-C) / S V E C
    dry-irony.1:
      say: S trys=three per=during [ vieną=one ] savaitę=week pamesti=lose:pamesti+PASSIVE skėčiai=umbrella+PLURAL | X vargu_ar=hardly-ironic@understatement-with(vargu_ar) | V liudija=prove:liudyti>proof | O nepriekaištingą=infallible atmintį=memory .
      also:
        - X S V O
        - per vieną savaitę pamesti trys skėčiai vargu ar liudija nepriekaištingą atmintį.
        - trys skėčiai, pamesti per vieną savaitę, vargu ar liudija nepriekaištingą atmintį.
        - trys pamesti skėčiai per vieną savaitę vargu ar liudija nepriekaištingą atmintį.
    dry-irony.2:
      say: S mūsų=our viešbutis=hotel tarp=between oro_uosto=airport ir=and greitkelio=highway | V buvo=be | C anaiptol=anything-but@understatement-with(anaiptol_ne) ne=not ramus=tranquil .
      also: mūsų viešbutis tarp greitkelio ir oro uosto buvo anaiptol ne ramus.
      not: anaiptol ne > ne anaiptol @word-before-word(anaiptol,ne) / anaiptol @word-needed(ne) / viskas bet @fixed-expression(anaiptol_ne)
    dry-irony.3:
      say: X sprendžiant_iš=judging-by tavo=your žinutės=message , | S glaustumas=brevity | V nėra=not+be | C [ pati=self>exactly@understatement-with(nėra_pati_didžiausia) ] didžiausia=great-degree+SUPERLATIVE tavo=your stiprybė=strong-point .
      also:
        - S , X , V C / S V C , X
        - sprendžiant iš tavo žinutės, glaustumas nėra tavo pati didžiausia stiprybė.
        - sprendžiant iš žinutės, glaustumas nėra pati didžiausia tavo stiprybė.
      not: pati didžiausia > pats didžiausias / pati didžiausias / pačią didžiausią @adjective-agrees
    dry-irony.4:
      say: O@topic-first dvi=two morkas=carrot+PLURAL ir=and šaltą=cold bulvę=potato | X vargu_ar=hardly-ironic@understatement-with(vargu_ar) | V pavadinsi=call-name:pavadinti+you>be | C prabangia=opulent vakariene=dinner+INSTRUMENTAL .
      also:
        - X (O V) C / C X V O
        - šaltą bulvę ir dvi morkas vargu ar pavadinsi prabangia vakariene.
      not: prabangia vakariene > prabangi vakarienė / prabangią vakarienę / prabangios vakarienės @complement-case(INSTRUMENTAL)
    dry-irony.5:
      say: S jos=her paaiškinimas=explanation , | C@aside-after-phrase pilnas=full techninio=technical žargono=jargon , | R pradedančiajam=beginner+DATIVE | X anaiptol=anything-but@understatement-with(anaiptol_ne) | V nepadėjo=not+help>helpful .
      also:
        - S , C , X V R / C S (R X-V) / R S , C , X V
        - techninio žargono pilnas jos paaiškinimas pradedančiajam anaiptol nepadėjo.
        - jos techninio žargono pilnas paaiškinimas pradedančiajam anaiptol nepadėjo.
        - techninio žargono pilnas jos paaiškinimas anaiptol nepadėjo pradedančiajam.
    story.1:
      say: T po=after kelių=several valandų=hour kruopštaus=painstaking darbo=work-noun | S Omaras=omar | V patiekė=serve | R Sarai=sara | O visiškai=completely juodą=black gimtadienio=birthday tortą=cake .
    story.2:
      say: X vargu_ar=hardly-ironic | S tai=it | C šedevras=masterpiece , | L2 bet=but | S2 vidurys=middle | C2 ne=not visai=entirely:visai be=without skonio=flavor .
      clauses: 2=main
    story.3:
      say: S pasipiktinęs=indignant Omaras=omar | V pabandė=try:pabandyti | Vb atpjauti=cut:atpjauti | O gabalėlį=slice , | L2 ir=and | S2 peilis=knife | V2 lūžo=break-intransitive .
      clauses: 2=main
    story.4:
      say: T tada=then | V@verb-before-new-subject pasirodė=appear>arrive | S Tomas=tom | M su=with nepriekaištingu=impeccable tortu=cake , | O2 kurį=RELATIVE | S2 Sara=sara | V2 buvo=be+AUXILIARY | V2b užsakiusi=order | T2 prieš=ago>beforehand savaitę=week .
      clauses: 2=in-M
    story.5:
      say: T po=after dešimties=ten santuokos=marriage metų=year , | X@aside-after-phrase mielasis=dear , | S ši=this nelaimė=calamity | V nebuvo=not+be | C visai=wholly netikėta=unexpected .
  questions:
    - Kas nutiko, kai Omaras pabandė atpjauti gabalėlį? | Lūžo peilis. | Nukrito lėkštė. | Jis susižeidė pirštą.
    - Kodėl Tomas atnešė tortą? | Jį buvo užsakiusi Sara. | Omaras paprašė pagalbos. | Jis liko restorane nesuvalgytas.

speeches:
  title: Viešosios kalbos
  patterns:
    rhetorical-question:
      name: Klausimas, kuriam nereikia atsakymo
      shape:
        - kas iš mūsų ne+V O ?
        - nejaugi S V O ?
        - kokia nauda iš O ?
      notes: rhetorical-question particle-first(nejaugi)
    balanced-opposites:
      name: Dviejų priešybių pusiausvyra
      shape:
        - S V C , o S – C
        - S V ne O , o O
      notes: parallel-halves whereas-with(o) repeat-left-out
  sentences:
    rhetorical-question.1:
      say: S kas=who@rhetorical-question iš=from>among mūsų=we | T [ niekada=never ] | V nėra=not+be+AUXILIARY | Vb pasidavęs=succumb+PARTICIPLE | O pagundai=temptation+DATIVE | V2 atidėti=postpone+INFINITIVE | O2 sunkią=difficult užduotį=task ?
      clauses: 2=in-O
      also: S (T V) Vb O (V2 O2)
      not: nėra pasidavęs > yra pasidavęs @negative-concord(niekada) / nesame pasidavęs @verb-agrees / nėra pasiduoti @form-needed(PARTICIPLE)
    rhetorical-question.2:
      say: O ką=what@rhetorical-question | Ob apie=about mus=we | V@verb-before-new-subject pagalvos=think:pagalvoti+FUTURE | S palikuonys=posterity , | L2 jei=if | V2 iššvaistysime=squander+we+FUTURE | O2 viską=everything , | O3 ką=RELATIVE | V3 paveldėjome=inherit+we ?
      clauses: 3=in-O2
      also: O (Ob V S) , L2 V2 O2 , O3 V3 / L2 V2 O2 , O3 V3 , O (Ob V S) / O (Ob V S) , L2 O2 , O3 V3 , V2
    rhetorical-question.3:
      say: S kokia=what:koks@rhetorical-question nauda=use-benefit | O iš=from didelio=great-degree talento=talent , | L2 jei=if>without | V2 trūksta=lack>without | O2 atkaklumo=tenacity | V3 užbaigti=finish:užbaigti+INFINITIVE | O3 darbą=work-noun ?
      clauses: 3=in-O2
      also:
        - S O , L2 V2 O2 O3 V3 / L2 V2 O2 (V3 O3) , S O
        - kokia iš didelio talento nauda, jei trūksta atkaklumo užbaigti darbą?
        - kokia didelio talento nauda, jei trūksta atkaklumo užbaigti darbą?
      not: kokia > koks / kokią / kokie @word-agrees-with(kokia,nauda)
    rhetorical-question.4:
      say: M kaip=how@rhetorical-question | S [ aš=i ] | V galėčiau=can+CONDITIONAL | Vb pateisinti=condone | O tokį=such beširdišką=callous elgesį=behavior | L2 ir=and | X2 vis_tiek=nevertheless:vis_tiek | V2 vadinti=call-name | O2 save=self:savęs | C2 gydytoja=doctor:gydytoja+INSTRUMENTAL ?
      clauses: 2=main
      also:
        - M S V (Vb O) L2 X2 (V2 O2) C2
        - M (S V) Vb O L2 (X2 (V2 O2) C2 / O2 X2 V2 C2)
    rhetorical-question.5:
      say: X@particle-first(nejaugi) nejaugi=really:nejaugi@rhetorical-question | S [ jūs=you-plural ] | V tikite=believe , | L2 kad=that-clause | S2 švarus=clean vanduo=water | V2 [ yra=be ] | C2 tik=only prekė=commodity , | M2 kaip=like-similar [ ir=also:ir ] bet_kuri=any:bet_kuris kita=other ?
      clauses: 2=O
      not: bet_kuri kita > bet_kuris kita / bet_kuri kitas / bet_kurią kita @adjective-agrees
    balanced-opposites.1:
      say: S pasitikėjimas=trust-noun | V kuriamas=build:kurti+PASSIVE | T daugelį=many:daugelis metų=year , | L2 o=but:o@parallel-halves | V2 prarandamas=lose+PASSIVE | T2 per=within [ kelias=a-few ] sekundes=second-time+PLURAL .
      clauses: 2=main
      also:
        - S T V , L2 (V2 T2)
        - S V T , L2 T2 V2
      not: prarandamas > prarandama / prarandami @adjective-agrees / praranda @passive-with(prarandamas)
    balanced-opposites.2:
      say: S šlovė=fame | C triukšminga=noisy>loud ir=and trumpalaikė=ephemeral , | L2 o=whereas@parallel-halves | S2 tikra=genuine draugystė=friendship – | C2 tyli=quiet ir=and ilgalaikė=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S – C
        - šlovė trumpalaikė ir triukšminga, o tikra draugystė – ilgalaikė ir tyli.
        - šlovė trumpalaikė ir triukšminga, o tikra draugystė – tyli ir ilgalaikė.
        - šlovė triukšminga ir trumpalaikė, o tikra draugystė – ilgalaikė ir tyli.
      not: o > negu / kad / arba @whereas-with(o)
    balanced-opposites.3:
      say: S [ mes=we ] | V atėjome=come | X2@particle-before-focus(ne) ne=not | V2 apraudoti=lament+INFINITIVE | O2 praeities=past-noun , | L3 o=but-rather@fixed-pair(ne,o) | V3 pasirengti=prepare:pasirengti+INFINITIVE | O3 ateičiai=future+DATIVE .
      clauses: 3=beside-2
      also: S V X2 (V2 O2) , L3 (V3 O3) / S V V3 O3 , L3 X2 V2 O2
      not: o > negu / kad / nei @fixed-pair(ne,o)
    balanced-opposites.4:
      say: P vienatvėje=solitude+in | V išmokau=learn+i | Vb suprasti=understand | O save=self:savęs , | L2 o=and:o@parallel-halves | P2 draugijoje=companionship+in – | V2 [ suprasti=understand ] | O2 kitus=other .
      clauses: 2=main
      also:
        - (Vb O) V P , L2 (V2 O2) – P2 / P V O Vb , L2 P2 – (V2 O2)
        - (V (Vb O) / O V Vb) P , L2 ((V2 O2) – P2 / P2 – V2 O2)
        - P V Vb O , L2 P2 – O2 V2
    balanced-opposites.5:
      say: M su=with kiekvienu=every nauju=new draugu=friend | S [ mūsų=our ] sielvartų=sorrow+PLURAL | V mažėja=diminish , | L2 o=and:o@parallel-halves | S2 džiaugsmų=joy+PLURAL | V2 daugėja=multiply .
      clauses: 2=main
      also:
        - M V S , L2 (S2 V2) / S (M V) , L2 S2 V2 / S V , L2 S2 V2 M
        - M S V , L2 V2 S2
        - su kiekvienu nauju draugu mūsų džiaugsmų daugėja, o sielvartų mažėja.
    story.1:
      say: S miestas=town | V ketino=plan-verb:ketinti | Vb nugriauti=demolish | O apleistą=derelict senąjį=old tiltą=bridge , | L2 todėl=so | S2 ponas_Silva=mr-silva | V2 atsistojo=stand-up | V2b kalbėti=speak .
      clauses: 2=main
    story.2:
      say: S kuris=which iš=from jūsų=you-plural | T vaikystėje=child:vaikystė | V nesimokė=not+learn:mokytis | Vb žvejoti=fish-verb | P nuo=from:nuo to=that tilto=bridge ?
    story.3:
      say: S jis=it:jis | V laikė=hold>support | O mus=we | T@focus-last mūsų=our jaunystėje=youth+in , | L2 o=and:o | S2 mes=we | V2 turime=must | V2b palaikyti=support | O2 jį=it:jis | T2@focus-last jo=its senatvėje=old-age+in .
      clauses: 2=main
    story.4:
      say: T po=after audringų=resounding plojimų=applause | S kažkas=someone | V paklausė=ask , | T2 kiek_laiko=how-long | V2 užtruktų=take-time | V2b suplanuoti=plan-verb:suplanuoti | O2 remontą=repair-noun .
      clauses: 2=O
    story.5:
      say: S ponas_Silva=mr-silva | V išsitraukė=take:išsitraukti | P iš=from krepšio=bag | O kruopščius=meticulous brėžinius=technical-drawing , | O2 kuriuos=RELATIVE | V2 buvo=be+AUXILIARY | V2b baigęs=finish | T2 prieš=ago>earlier dvidešimt=twenty metų=year .
      clauses: 2=in-O
  questions:
    - Ką ponas Silva priminė klausytojams? | Kaip jie mokėsi žvejoti. | Kaip jie eidavo į mokyklą. | Didelį potvynį.
    - Kas buvo jo krepšyje? | Remonto brėžiniai. | Žmonos nuotraukos. | Tilto akmuo.

contracts:
  title: Sutartys
  patterns:
    rights-and-duties:
      name: Teisės ir pareigos
      shape:
        - S turi teisę V+ti O
        - S privalo V+ti O
      notes: formal-right-with(turi_teisę) formal-duty-with(privalo) one-verb-changes
    remote-condition:
      name: Mažai tikėtino atvejo numatymas
      shape:
        - jeigu S V+tų O , S V
        - E V+us O , S V
      notes: remote-condition-with(jeigu_…_-tų) remote-condition-with(neįvykdžius)
      forms:
        - jeigu šalis neįvykdytų → šaliai neįvykdžius
        - jeigu kiltų abejonių → kilus abejonių
  sentences:
    rights-and-duties.1:
      say: S nuomininkas=tenant | V turi=have>entitled teisę=right-entitlement>entitled@formal-right-with(turi_teisę) | Vb naudotis=use | O sodu=garden+INSTRUMENTAL | L2 ir=and | V2 privalo=must:privalėti>obliged@formal-duty-with(privalo) | O2 jį=it:jis | V2b prižiūrėti=maintain .
      clauses: 2=main
      also: S V (Vb O) L2 (V2 (O2 V2b) / O2 V2 V2b)
      not: teisę naudotis > teisė naudotis @object-case(ACCUSATIVE) / teisę naudojasi / teisę naudotųsi @form-needed(INFINITIVE)
    rights-and-duties.2:
      say: S visi=all darbuotojai=employee+PLURAL | V privalo=must:privalėti>require@formal-duty-with(privalo) | Vb laikytis=adhere | O griežtų=stringent laboratorijos=laboratory saugos=safety taisyklių=rule+PLURAL .
      also:
        - O V Vb S
        - visi darbuotojai privalo laikytis laboratorijos griežtų saugos taisyklių.
        - (S O) V Vb
      not: laikytis > laikosi / laikytųsi / laikysis @one-verb-changes
    rights-and-duties.3:
      say: P sutartyje=contract+in | V numatyta=stipulate+PASSIVE , | L2 kad=that-clause | O2@topic-first kiekvieną=every sąskaitą=invoice | V2 privalome=must:privalėti+we@formal-duty-with(privalome) | V2b apmokėti=pay:apmokėti | T2 per=within trisdešimt=thirty dienų=day+PLURAL .
      clauses: 2=S
      also:
        - P V , L2 (V2 (V2b O2 T2) / T2 V2 V2b O2 / O2 V2b V2 T2)
        - P V , L2 O2 (V2 T2) V2b
    rights-and-duties.4:
      say: C@topic-first kaip=as vienintelė=sole įpėdinė=beneficiary:įpėdinė , | S [ jūs=you:jūs ] | V turite=have | O teisę=right-entitlement@formal-right-with(turite_teisę) | V2 priimti=accept+INFINITIVE | O2 palikimą=inheritance | L3 arba=or | O3 [ jo=it:jis+GENITIVE ] | V3 atsisakyti=refuse .
      clauses: 2=in-O 3=beside-2
      also: (C , S / S , C ,) V O (V2 O2) L3 (O3 V3)
    rights-and-duties.5:
      say: S kiekvienas=every dalyvis=participant | V turi=have | O teisę=right-entitlement@formal-right-with(turi_teisę_į) į=to anonimiškumą=anonymity , | O2 kurią=RELATIVE | S2 tyrėjai=researcher+PLURAL | V2 privalo=must:privalėti>duty@formal-duty-with(privalo) | V2b ginti=protect:ginti .
      clauses: 2=in-O
      also:
        - S V O , O2 (V2 V2b) S2
        - S V O , O2 S2 V2b V2
      not: į anonimiškumą > į anonimiškumo / į anonimiškumas @preposition-takes-case(į,ACCUSATIVE) / ant anonimiškumo @fixed-pair(teisė,į)
    remote-condition.1:
      say: E2@doer-before-verb kuriai_nors=any:kuris_nors šaliai=party-contract+DATIVE | V2@verb-before-object neįvykdžius=if+fail-to+fulfill:įvykdyti@remote-condition-with(neįvykdžius) | O2 [ savo=its:savo ] sutartinių=contractual įsipareigojimų=obligation+PLURAL , | S sutartis=agreement | T nedelsiant=immediately:nedelsiant | V nutraukiama=end-verb:nutraukti+PASSIVE .
      also: E2 V2 O2 , S V T / S (T V) E2 V2 O2
      not: šaliai > šalis / šalies / šalį @form-needed(DATIVE)
    remote-condition.2:
      say: L2 jeigu=if:jeigu | T2 laiku=on-time | V2 negrąžintumėte=not+repay+you+CONDITIONAL@remote-condition-with(jeigu_negrąžintumėte) | O2 paskolos=loan , | V@verb-before-new-subject būtų=be+CONDITIONAL | Vb skaičiuojamos=accrue:skaičiuoti+PASSIVE | S@new-subject-last papildomos=additional palūkanos=interest-money .
      also: L2 (T2 V2 O2) , (V-Vb S) / (V-Vb S) , L2 (T2 V2 O2)
      not: negrąžintumėte > negrąžinti / negrąžindamas @form-needed(CONDITIONAL) / negrąžintum @form-matches-listener
    remote-condition.3:
      say: L2 jeigu=if:jeigu>case | X2 [ vis_dėlto=nevertheless>unlikely@remote-condition-with(jeigu_vis_dėlto) ] | V2@verb-before-new-subject kiltų=arise+CONDITIONAL | S2@new-subject-last ginčas=dispute , | V@verb-before-new-subject tarpininkaus=mediate+FUTURE | S@new-subject-last nepriklausoma=independent ekspertė=expert:ekspertė .
      also:
        - L2 (X2 (V2 S2) / S2 X2 V2) , (V S) / (V S) , L2 X2 V2 S2
        - (V S) , L2 (X2 S2) V2
    remote-condition.4:
      say: V2 kilus=if+arise+CONVERB@remote-condition-with(kilus) | S2 [ kokių_nors=any:koks_nors ] abejonių=doubt-noun+PLURAL | O2 dėl=about:dėl paveikslo=painting autentiškumo=authenticity , | S [ mes=we ] | V grąžinsime=refund-verb+FUTURE | O visą=whole sumą=price:suma .
      also:
        - S (V O) , V2 S2 O2 / O2 V2 S2 , S V O
        - V2 S2 O2 , (S O) V
    remote-condition.5:
      say: L2 jeigu=if:jeigu | S2 pirkėjai=buyer+PLURAL | V2 atsisakytų=refuse+CONDITIONAL>withdraw@remote-condition-with(jeigu_atsisakytų) | O2 sandorio=sale:sandoris , | S [ jie=they ] | M negrįžtamai=irrevocably | V prarastų=forfeit+CONDITIONAL | O užstatą=deposit .
      also:
        - L2 S2 (V2 O2) , S (M V O) / S2 (M V O) , L2 S V2 O2
        - L2 S (V2 O2) , S2 (M V O) / S2 , L2 V2 O2 , (M V O)
      not: atsisakytų > atsisakyti / atsisakius @form-needed(CONDITIONAL) / atsisakytume @verb-agrees
    story.1:
      say: L2 prieš=before | V2 palikdamas=leave-behind+CONVERB | O2 katę=cat | R2 Mijai=mia , | S ponas_Silva=mr-silva | V įteikė=hand-verb | R jai=she | O išsamią=detailed sutartį=contract .
    story.2:
      say: S katė=cat | V turi=have>entitled teisę=right-entitlement>entitled | O į=to sofą=sofa , | L2 o=and:o | S2 jūs=you:jūs | V2 privalote=must:privalėti>obliged | V2b patiekti=serve | O2 pusryčius=breakfast | T2 penktą=five:penktas valandą=oclock .
      clauses: 2=main
    story.3:
      say: E2@doer-before-verb jums=you:jūs | V2@converb-before-main nepabudus=if+not+wake-up , | S katė=cat | T nedelsdama=without+delay:delsti | V pareikš=express | O pretenziją=grievance .
    story.4:
      say: S Mija=mia | M uoliai=diligently | V pakluso=obey | L2 ir=and | T2 visą=whole savaitę=week | T2b nė_karto=never:nė_karto | V2 nepavėlavo=not+late:pavėluoti .
      clauses: 2=main
    story.5:
      say: L2 kai=when-link | S2 ponas_Silva=mr-silva | V2 grįžo=return , | S apstulbę=astonished jos=her klientai=client | V maldavo=beg | R jo=he | V3 pratęsti=prolong+INFINITIVE | O3 sutartį=contract .
      clauses: 3=O
  questions:
    - Ką sutartis įpareigojo Miją daryti? | Penktą valandą patiekti pusryčius. | Laistyti sodą. | Kas vakarą skambinti.
    - Kodėl klientai norėjo, kad sutartis būtų pratęsta? | Mija pagaliau tapo punktuali. | Mija sumažino kainas. | Jiems patiko žaisti su kate.

research:
  title: Moksliniai tyrimai
  patterns:
    to-what-extent:
      name: Kokiu mastu tai tiesa
      shape:
        - S V , kokiu mastu S V O
        - S C tiek , kiek S V
      notes: extent-with(kokiu_mastu) extent-with(kiek) fixed-pair(tiek,kiek)
    denying-an-inference:
      name: Skubotos išvados atmetimas
      shape:
        - tai , kad S V , dar nereiškia , kad S V
        - iš to neišplaukia , kad S V
      notes: deny-inference-with(dar_nereiškia) that-clause-with(kad)
  sentences:
    to-what-extent.1:
      say: P tyrime=study-noun+in | V nagrinėjama=examine+PASSIVE , | M2 kokiu=which:koks mastu=extent@extent-with(kokiu_mastu) | S2 miego=sleep-noun trūkumas=lack-noun | V2 veikia=affect | O2 pažintinius=cognitive gebėjimus=ability+PLURAL .
      clauses: 2=S
      also: P V , M2 O2 V2 S2
      not: kokiu mastu > koks mastas / kokį mastą / kokio masto @form-needed(INSTRUMENTAL)
    to-what-extent.2:
      say: S [ mes=we ] | T dar=yet | V nežinome=not+know , | M2 kiek=how-much>extent@extent-with(kiek) | S2 triukšmas=noise | V2 trukdo=hinder | R2 banginiams=whale+PLURAL+DATIVE | V2b bendrauti=communication:bendrauti .
      clauses: 2=O
      also: (S T) V , M2 (S2 (V2 R2) V2b / S2 V2 V2b R2 / R2 V2b V2 S2) / M2 S2 V2 R2 V2b , S T V
    to-what-extent.3:
      say: S hipotezė=hypothesis | C naudinga=useful | M [ tik=only ] tiek=so-degree:tiek>extent@extent-with(tiek\,_kiek) , | L2 kiek=as:kiek | O2 ją=it:ji | V2 galima=can+IMPERSONAL | V2b patikrinti=test-verb .
      also:
        - S (C M) , L2 (O2 V2) V2b
        - S (C M) , L2 V2 V2b O2
      not: kiek > negu / kas / kuo @fixed-pair(tiek,kiek)
    to-what-extent.4:
      say: S [ aš=i ] | M nepakankamai=not+sufficiently>underestimate | V įvertinau=value-verb:įvertinti>underestimate , | M2 kaip=how>degree@extent-with(kaip_smarkiai) smarkiai=heavily>degree | S2 mano=my [ pačios=own:pats ] išankstinės_nuostatos=preconception+PLURAL | V2 gali=can | V2b iškreipti=skew | O2 rezultatus=result+PLURAL .
      clauses: 2=O
      also:
        - S M V , M2 O2 V2 V2b S2
        - S (M V) , M2 S2 V2 (V2b O2)
        - aš nepakankamai įvertinau, kaip mano pačios išankstinės nuostatos gali smarkiai iškreipti rezultatus.
    to-what-extent.5:
      say: M kokiu=which:koks mastu=extent@extent-with(kokiu_mastu) | S jūsų=your:jūsų prognozių=forecast+PLURAL tikslumas=accuracy | V priklauso=depend | O nuo=from:nuo vietinių=local meteorologinių=meteorological duomenų=data ?
      also:
        - M O V S / M S O V
        - M V S O
      not: kokiu mastu > koks mastas / kokį mastą / kokiam mastui @form-needed(INSTRUMENTAL)
    denying-an-inference.1:
      say: S koreliacija=correlation tarp=between dviejų=two dalykų=thing:dalykas+PLURAL | X [ dar=yet ] | V nereiškia=not+mean@deny-inference-with(dar_nereiškia) , | L2 kad=that-clause | S2 vienas=one | V2 sukelia=cause | O2 kitą=other .
      clauses: 2=O
      also:
        - S X V , L2 S2 O2 V2
        - dviejų dalykų koreliacija dar nereiškia, kad vienas sukelia kitą.
      not: kad > kas / ką / kuris @that-clause-with(kad)
    denying-an-inference.2:
      say: S [ vien=only:vien ] tai=that:tai , | L2 kad=that-clause>because | O2@topic-first teoriją=theory | V2 palaiko=support | S2@new-subject-last žymus=eminent profesorius=professor , | X [ dar=yet ] | V nereiškia=not+mean@deny-inference-with(dar_nereiškia) , | L3 jog=that-clause:jog | S3 ji=it:ji | C3 teisinga=correct .
      clauses: 2=in-S 3=O
      also:
        - S , L2 S2 V2 O2 , X V , L3 S3 C3 / S , L3 (S2 V2 O2 / O2 V2 S2) , X V , L2 S3 C3
        - S , L2 (S2 O2 V2) , X V , L3 S3 C3
    denying-an-inference.3:
      say: S pokytis=change-noun | C beveik=almost nepastebimas=imperceptible , | L2 tačiau=but:tačiau | M2 iš=from to=that | V2 neišplaukia=not+follow-logically@deny-inference-with(iš_to_neišplaukia) , | L3 kad=that-clause | V3 galime=can+we | O3 jo=it:jis | V3b nepaisyti=ignore .
      clauses: 2=main 3=S2
      also: S C , L2 M2 V2 , L3 (O3 V3-V3b)
      not: iš to > iš tai / iš tą / iš tuo @preposition-takes-case(iš,GENITIVE)
    denying-an-inference.4:
      say: S tai=that:tai , | L2 kad=that-clause | S2 šie=this dirbiniai=artifact+PLURAL | V2 rasti=find+PASSIVE | P2 čia=here , | X [ dar=yet ] | V neįrodo=not+prove@deny-inference-with(dar_neįrodo) , | L3 kad=that-clause | S3 [ jie=they ] | P3 čia=here | X3@particle-before-focus(ir) [ ir=EMPHASIS ] | V3 pagaminti=make:pagaminti+PASSIVE .
      clauses: 2=in-S 3=O
      also: S , L2 (S2 (V2 P2) / P2 V2 S2) , X V , L3 ((S3 P3) X3 V3 / S3 V3 P3)
    denying-an-inference.5:
      say: M iš=from tokių=such menkų=meager įrodymų=evidence | V negalima=not+can+IMPERSONAL@deny-inference-with(negalima_spręsti) | Vb spręsti=conclude , | L2 kad=that-clause | S2 šis=this maisto_priedas=food-additive | V2 [ yra=be ] | C2 nekenksmingas=harmless .
      clauses: 2=O
      also:
        - V (M Vb) , L2 S2 V2 C2
        - M Vb V , L2 S2 V2 C2
      not: negalima spręsti > negalimas spręsti / negalimi spręsti @impersonal-no-subject / negalima sprendžia @verb-form-after(negalima,INFINITIVE)
    story.1:
      say: S Nina=nina | V matavo=measure , | M2 kokiu=which:koks mastu=extent | S2 spalva=color | V2 veikia=influence-verb | O2 bičių=bee elgesį=behavior .
      clauses: 2=O
    story.2:
      say: S rezultatai=result | V atrodė=seem | C vienareikšmiai=unequivocal , | L2 nes=because | S2 beveik=almost kiekviena=every bitė=bee | V2 skrido=fly | P2 prie=at>to mėlynų=blue gėlių=flower šalia=next-to Saros=sara tvoros=fence .
    story.3:
      say: S tai=that:tai>fact , | L2 kad=that-clause | S2 jos=they:jos | P2 ten=there | V2 renkasi=gather , | X dar=yet | V neįrodo=not+prove , | L3 jog=that-clause:jog | S3 jos=they:jos | V3 labiau_mėgsta=prefer | O3 mėlyną=blue spalvą=color .
      clauses: 2=in-S 3=O
    story.4:
      say: V paaiškėjo=turn-out , | L2 kad=that-clause | S2 mažoji=small Saros=sara dukra=daughter | M2 paslapčia=surreptitiously | V2 vaišindavo=serve:vaišinti | O2 bites=bee | M2b vandeniu=water su=with cukrumi=sugar .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V patikslino=revise | O savo=her:savo metodiką=methodology , | L2 o=and:o | P2 paskelbtame=publish:paskelbti straipsnyje=article+in | V2 padėkojo=thank:padėkoti | R2 jauniausiai=young+SUPERLATIVE savo=her:savo kolegei=colleague:kolegė .
      clauses: 2=main
  questions:
    - Kodėl bitės rinkosi prie tvoros? | Vaikas joms duodavo saldaus vandens. | Jos labiau mėgo mėlynas gėles. | Ten nebuvo vėjo.
    - Kam Nina padėkojo straipsnyje? | Saros dukrai. | Savo profesoriui. | Ponui Silvai.

diplomacy:
  title: Diplomatija
  patterns:
    softened-disagreement:
      name: Švelnus prieštaravimas
      shape:
        - galbūt S V , bet S V
        - ar S ne+V+tų ?
      notes: soften-with(galbūt) soften-with(nesu_tikras) soften-with(regis)
    tactful-refusal:
      name: Taktiškas atsisakymas
      shape:
        - nors S V O , deja , S ne+V
        - S mielai V+tų O , bet S V
      notes: tactful-refusal-with(deja) although-with(nors)
  sentences:
    softened-disagreement.1:
      say: X su_visa_pagarba=with-all-due-respect , | S [ aš=i ] | V svarstau=wonder@soften-with(svarstau\,_ar) , | L2 ar=whether | S2 ši=this taktika=tactic | V2 nebūtų=not+be+CONDITIONAL | C2 [ kiek=somewhat ] žalinga=counterproductive .
      clauses: 2=O
      also:
        - X , S V , L2 V2 S2 C2
        - S V , X , L2 S2 V2 C2
      not: ar > jei @word-for-this-sense(ar,jei) / arba @word-for-this-sense(ar,arba) / negu @indirect-question-with(ar)
    softened-disagreement.2:
      say: S [ aš=i ] | V suprantu=understand | O tavo=your apmaudą=frustration , | L2 bet=but | V2 nesu=not+be+i | C2 tikras=certain@soften-with(nesu_tikras) , | L3 kad=that-clause | S3 jis=he | M3 [ taip=thus ] | V3 pasielgė=act:pasielgti | M3b iš=because-of:iš piktos_valios=malice .
      clauses: 2=main 3=O2
      also:
        - (S V O / O S V) , L2 V2 C2 , L3 ((S3 M3) V3 M3b / S3 V3 M3 M3b / S3 M3b M3 V3)
        - V O , L2 S V2 C2 , L3 S3 (M3 V3) M3b
      not: tikras > tikra @form-matches-speaker / tikrą / tikri @adjective-agrees
    softened-disagreement.3:
      say: X galbūt=perhaps>may+quite-possibly@soften-with(galbūt) | S tu=you | C [ ir=EMPHASIS ] teisus=right-person , | L2 bet=but | X2 ar=QUESTION | S2 taikesnis=conciliatory+more tonas=tone | R2 [ mums=we ] | V2 nepadėtų=not+help+CONDITIONAL | M2 labiau=more:labiau ?
      clauses: 2=main
      also:
        - (X S) C , L2 X2 (S2 (R2 V2 M2) / R2 (M2 V2) S2 / V2 R2 M2 S2 / R2 S2 V2 M2)
        - (X S) C , L2 X2 (R2 S2 M2 V2 / V2 R2 S2 M2)
    softened-disagreement.4:
      say: S [ mes=we ] | O@topic-before-comment šį=this reikalą=matter | V matome=see | M@focus-last šiek_tiek=slightly@soften-with(šiek_tiek) kitaip=differently , | L2 nes=because | S2 pelningumas=profitability | V2 nėra=not+be | C2 vienintelis=sole mūsų=our rūpestis=concern .
      also:
        - (S (O V M) / O S V M) , L2 S2 V2 C2
        - mes šį reikalą matome šiek tiek kitaip, nes pelningumas nėra mūsų vienintelis rūpestis.
        - mes matome šį reikalą šiek tiek kitaip, nes pelningumas nėra mūsų vienintelis rūpestis.
    softened-disagreement.5:
      say: X galbūt=perhaps@soften-with(galbūt) | S [ aš=i ] | V klystu=mistaken:klysti , | L2 bet=but | S2 šie=this skaičiai=figure-number+PLURAL , | X2 regis=seem:regis@soften-with(regis) , | V2 nepagrindžia=not+substantiate | O2 jūsų=your:jūsų teiginio=claim-noun .
      clauses: 2=main
      also:
        - (X S) V , L2 (S2 , X2 , (V2 O2) / S2 O2 , X2 , V2) / X S V , L2 , X2 , S2 (V2 O2)
        - (X S) V , L2 O2 S2 , X2 , V2
      not: teiginio > teiginį / teiginys / teiginiui @negation-case(GENITIVE)
    tactful-refusal.1:
      say: L2 nors=although | M2 [ labai=very ] | V2 vertinu=appreciate+i | O2 jūsų=your:jūsų dosnų=generous pasiūlymą=proposition , | X deja=unfortunately>regret@tactful-refusal-with(deja) , | V turiu=must+i | O [ jo=it:jis ] | Vb atsisakyti=decline .
      also:
        - L2 M2 V2 O2 , (X , (O V-Vb) / V , X , O Vb) / X , V O Vb , L2 M2 V2 O2
        - nors labai vertinu dosnų jūsų pasiūlymą, deja, turiu jo atsisakyti.
      not: jo atsisakyti > jį atsisakyti / jam atsisakyti @verb-takes-case(atsisakyti,GENITIVE) / jo atsisakau @one-verb-changes
    tactful-refusal.2:
      say: V apgailestaujame=regret+we@tactful-refusal-with(apgailestaujame) , | L2 kad=that-clause | T2 šiais=this metais=year | V2 neturime=not+have+we | O2 galimybės=possibility>able | V3 paremti=subsidize+INFINITIVE | O3 jūsų=your:jūsų festivalio=festival .
      clauses: 2=O 3=in-O2
      also: V , L2 (V2 O2 (T2 V3-O3) / (T2 O3) V3 V2 O2)
    tactful-refusal.3:
      say: O mane=i | V sujaudino=touched:sujaudinti | S@new-subject-last jūsų=your:jūsų pasitikėjimas=trust-noun , | L2 bet=but | S2 [ aš=i ] | M2 verčiau=prefer:verčiau@tactful-refusal-with(verčiau) | V2 nebūčiau=not+be+CONDITIONAL>act | C2 tarpininkė=intermediary:tarpininkė .
      clauses: 2=main
      also: (O V S / S (O V)) , L2 ((S2 M2) V2 C2 / C2 S2 M2 V2)
    tactful-refusal.4:
      say: S [ aš=i ] | M mielai=gladly | V redaguočiau=edit+CONDITIONAL | O antologiją=anthology , | L2 bet=but , | X2 deja=unfortunately@tactful-refusal-with(deja) , | S2 mano=my darbotvarkė=schedule | C2 užpildyta=full:užpildytas .
      clauses: 2=main
      also:
        - ((S M) V O / (S O) M V) , L2 (, X2 , S2 C2 / S2 , X2 , C2)
        - S M V O , X2 , S2 C2 ~L2
      not: redaguočiau > redaguoti / būčiau redaguoti @form-needed(CONDITIONAL) / redaguotų @verb-agrees
    tactful-refusal.5:
      say: L2 nors=although | V2 nesame=not+be+we | C2 nusistatę=averse | O2 prieš=against bendradarbiavimą=collaboration ateityje=future+in>future-adj , | O@topic-first šių=this sąlygų=terms , | X deja=unfortunately@tactful-refusal-with(deja) , | V@helper-before-verb negalime=not+can+we | Vb priimti=accept .
      also: L2 V2 C2 O2 , (O , X , (V Vb) / X , (O V Vb) / O Vb , X , V) / (O , X , (V Vb) / X , (O V Vb)) , L2 V2 C2 O2
      not: nors > nepaisant @word-for-this-sense(nors,nepaisant) / užuot / negu @although-with(nors)
    story.1:
      say: S Omaras=omar , | V2 laikęs=consider-regard+PARTICIPLE | O2 save=self:savęs | C2 gitaros=guitar virtuozu=virtuoso , | V pasisiūlė=offer:pasisiūlyti | T kas=every:kas vakarą=evening | Vb groti=play-music | P Tomo=tom restorane=restaurant+in .
      clauses: 2=in-S
    story.2:
      say: L2 nors=although | M2 labai=very | V2 vertinu=value-verb+i | O2 tavo=your pasiūlymą=offer-noun , | V negalėčiau=not+can+i | Vb atimti=deprive | R iš=from šeimos=family | O tavo=your draugijos=companionship .
    story.3:
      say: S tu=you | C labai=very rūpestingas=thoughtful , | L2 bet=but | X2 galbūt=perhaps | M2 šiek_tiek=slightly | V2 pervertini=overestimate+you | O2 mūsų=our auką=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tomas=tom | T pagaliau=finally | V prisipažino=confess , | L2 kad=that-clause | S2 graudžios=melancholy Omaro=omar dainos=song | T2 kartą=once | V2 pravirkdė=cry:pravirkdyti+CAUSATIVE | O2 du=two klientus=customer .
      clauses: 2=O
    story.5:
      say: T dabar=now | S Omaras=omar | V groja=play-music | Tb tik=only prieš=before uždarymą=closing-time , | L2 ir=and | S2 svečiai=guest | V2 išsiskirsto=disperse | T2 per=within kelias=a-few minutes=minute .
      clauses: 2=main
  questions:
    - Kodėl Tomas iš pradžių atsisakė? | Omaro dainos buvo pravirkdžiusios klientus. | Omaras norėjo per daug pinigų. | Restoranas buvo per mažas.
    - Kada Omaras groja dabar? | Prieš uždarymą. | Per pietus. | Tik per gimtadienius.

literature:
  title: Literatūra
  patterns:
    setting-a-scene:
      name: Vaizdo kūrimas
      shape:
        - P V S
        - P V S , o P V S
      notes: place-first verb-before-new-subject imperfective-for-ongoing
    foreshadowing:
      name: Užuomina apie tai, kas bus
      shape:
        - S nė nenutuokė , kad S V+s
        - E buvo lemta V+ti
      notes: foreshadow-with(nė_nenutuokė) foreshadow-with(buvo_lemta) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: P mėnesienoje=moonlight+in | V@verb-before-new-subject tviskėjo=shimmer@imperfective-for-ongoing | S@new-subject-last ežeras=lake , | L2 o=and:o | P2 slėnyje=valley+in | V2@verb-before-new-subject aidėjo=echo-verb | S2@new-subject-last tolimas=distant varpas=bell .
      clauses: 2=main
      also: (P V S) , L2 (P2 V2 S2)
      not: mėnesienoje > mėnesieną / mėnesienos / mėnesienai @location-case(LOCATIVE)
    setting-a-scene.2:
      say: P sodo=orchard gale=end+in | V@verb-before-new-subject stūksojo=stand:stūksoti@literary-form(stūksoti) | S@new-subject-last rūstus=austere namas=house su=with išklibusiais=rickety mediniais=wooden laiptais=staircase .
      also:
        - S V P
        - sodo gale stūksojo rūstus namas su mediniais išklibusiais laiptais.
        - P S V
      not: gale > galas / galą / galo @location-case(LOCATIVE)
    setting-a-scene.3:
      say: P lauke=outside-adv | V@verb-before-new-subject siautė=blow:siausti@imperfective-for-ongoing | S@new-subject-last vėtra=gale , | L2 o=whereas>while | P2 viduje=inside-adv | S2 keliautojai=traveler+PLURAL | V2 glaudėsi=huddle | P2b aplink=around mirgančią=flicker žvakę=candle .
      clauses: 2=main
      also:
        - (P V S / S V P) , L2 (P2 (S2 V2 P2b) / S2 P2 V2 P2b)
        - (P V S) , L2 S2 V2 P2 P2b
        - (P V S / S V P) , L2 (S2 P2 P2b V2 / S2 V2 P2b P2)
    setting-a-scene.4:
      say: P aukštai=high-adv virš=over miegančio=sleep miesto=town , | Pb ant=on puošnaus=ornate geležinio=iron:geležinis balkono=balcony , | V@verb-before-new-subject tupėjo=perch@imperfective-for-ongoing | S@new-subject-last vieniša=solitary pelėda=owl .
      also:
        - P S (V Pb) / S V (P Pb) / Pb , P , V S
        - aukštai virš miegančio miesto, ant geležinio puošnaus balkono, tupėjo vieniša pelėda.
    setting-a-scene.5:
      say: S potvynis=tide | V slūgo=ebb@imperfective-for-ongoing , | L2 o=and:o | S2 tuščias=empty uostas=harbor | V2 kvepėjo=smell | O2 druska=salt+INSTRUMENTAL@verb-takes-case(kvepėti,INSTRUMENTAL) .
      clauses: 2=main
      also: (S V) , L2 (S2 (V2 O2) / O2 V2 S2)
      not: druska > druską / druskos / druskai @verb-takes-case(kvepėti,INSTRUMENTAL)
    foreshadowing.1:
      say: S ji=she | X@particle-before-focus(nė) [ nė=even:nė ] | V nenutuokė=not+know:nutuokti@foreshadow-with(nė_nenutuokė) , | L2 kad=that-clause | S2 ši=this smulkmena=trifle | V2 pakeis=change:pakeisti+FUTURE | O2 jos=her gyvenimo=life eigą=course-direction .
      clauses: 2=O
      also:
        - X V S , L2 S2 V2 O2 / L2 S2 V2 O2 , S X V
        - S X V , L2 (S2 O2 V2 / O2 V2 S2)
      not: nenutuokė > nutuokė @negative-concord(nė) / nenutuokiau / nenutuokti @verb-agrees
    foreshadowing.2:
      say: T po=after>later daugelio=many:daugelis metų=year | S jis=he | V prisimins=remember+FUTURE@foreshadow-with(prisimins) | O mįslingą=inscrutable jos=her šypseną=smile-noun | L2 ir=and | T2 pagaliau=finally | V2 supras=understand+FUTURE | O2 jos=its:jos prasmę=meaning .
      clauses: 2=main
      also:
        - S T V O L2 T2 V2 O2
        - po daugelio metų jis prisimins jos mįslingą šypseną ir pagaliau supras jos prasmę.
        - (T S) V O L2 (T2 V2 O2)
    foreshadowing.3:
      say: T tuomet=at-that-time | S niekas=nobody iš=from mūsų=we | V neįtarė=not+suspect@foreshadow-with(tuomet_niekas_neįtarė) , | L2 kad=that-clause | S2 švelnus=gentle lietus=rain | V2 pranašauja=herald@reported-tense-stays | O2 šimtmečio=century potvynį=flood .
      clauses: 2=O
      also:
        - S (T V) , L2 S2 V2 O2
        - tuomet iš mūsų niekas neįtarė, kad švelnus lietus pranašauja šimtmečio potvynį.
        - (T S) V , L2 (S2 O2 V2 / O2 V2 S2)
      not: neįtarė > įtarė @negative-concord(niekas) / neįtarti / neįtariau @verb-agrees
    foreshadowing.4:
      say: E@topic-first tai=that vasarai=summer+DATIVE | V@verb-after-opener buvo_lemta=must:būti_lemta>be@foreshadow-with(buvo_lemta) | Vb tapti=become | C paskutine=last+INSTRUMENTAL , | O2 kurią=RELATIVE | S2 jos=they:jos | V2 praleido=spend-time | M2 kartu=together | T2 iki=until:iki>before [ savo=their:savo ] šeimų=family+PLURAL nesantaikos=rift .
      clauses: 2=in-C
      also: E V Vb C , O2 (S2 (V2 M2 T2) / T2 S2 V2 M2)
      not: vasarai > vasara / vasarą / vasaros @form-needed(DATIVE)
    foreshadowing.5:
      say: S laikas=time | T galiausiai=eventually | V parodys=show+FUTURE>vindicate@foreshadow-with(parodys) , | L2 kad=that-clause | V2 buvau=be+i | C2 teisi=right-person>vindicate , | L3 bet=but | T3 tą=that vakarą=evening | S3 mano=my įspėjimas=warning | V3 sulaukė=receive:sulaukti | O3 [ tik=only ] pašaipų=derision .
      clauses: 2=O 3=main
      also:
        - (S T) V , L2 V2 C2 , L3 (T3 S3) V3 O3
        - (S T) V , L2 V2 C2 , L3 S3 V3 O3 T3
    story.1:
      say: P virš=over upės=river | V@verb-before-new-subject tvyrojo=lie:tvyroti | S@new-subject-last rūkas=fog , | L2 o=and:o | S2 vieniša=forlorn figūra=figure-person | V2 sėdėjo=sit | V3 laukdama=wait+CONVERB | O3 paskutinio=last autobuso=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: S tai=it | V buvo=be | C Leo=leo , | V2 besikremtantis=brood+PARTICIPLE | O2 dėl=about:dėl romano=novel , | O3 kurį=RELATIVE | T3 jau=already | V3@verb-before-new-subject buvo=be+AUXILIARY | V3b atmetusios=reject | S3@new-subject-last devynios=nine leidyklos=publisher .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S jis=he | V paliko=leave-behind | O rankraštį=manuscript | P ant=on suoliuko=bench , | X2 nė=even:nė | V2 nenutuokdamas=not+know:nutuokti+CONVERB , | L3 kad=that-clause | S3 šis=this>it | V3 sugrįš=return:sugrįžti | T3 per=within savaitę=week .
      clauses: 3=O2
    story.4:
      say: S autobuso=bus vairuotojas=driver | O jį=it:jis | V rado=find , | T2 per_naktį=overnight | V2 perskaitė=read:perskaityti | L3 ir=and | V3 perdavė=hand-verb:perduoti | R3 savo=his:savo dukrai=daughter redaktorei=editor:redaktorė .
      clauses: 2=main 3=main
    story.5:
      say: S rankraštis=manuscript>it | V grįžo=return | M su=with sutartimi=contract ir=and vairuotojo=driver rašteliu=note , | P2 kuriame=RELATIVE | V2 buvo=be+AUXILIARY | V2b reikalaujama=demand | O2 tęsinio=sequel .
      clauses: 2=in-M
  questions:
    - Kur Leo paliko rankraštį? | Ant suoliuko. | Autobuse. | Bibliotekoje.
    - Kas buvo redaktorė? | Vairuotojo dukra. | Vairuotojo žmona. | Mijos draugė.

layers:
  title: Sluoksniai
  patterns:
    nested-clauses:
      name: Mintis minties viduje
      shape: S V , kad S , kuris V O , V O
      notes: nested-clauses that-clause-with(kad) relative-word-form
    the-aside:
      name: Įterpta pastaba
      shape:
        - S , reikia pasakyti , V
        - S , beje , V O
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V įtariu=suspect+i , | L2 kad=that-clause | S2 vyras=man , | S3 kuris=RELATIVE@nested-clauses | R3 mums=we | V3 pardavė=sell | O3 šį=this antikvarinį=antique laikrodį=clock , | V2 išgalvojo=fabricate | O2 visą=whole jo=its kilmės=origin istoriją=story .
      clauses: 2=O 3=in-S2
      also: V , L2 S2 , S3 (R3 V3 O3) , (V2 O2) / V , L2 O2 V2 S2 , S3 (R3 V3) O3
      not: kuris > kurį / kuri / kurio @relative-word-form
    nested-clauses.2:
      say: S kuratorė=curator:kuratorė | V pripažino=admit , | L2 kad=that-clause | S2 vaza=vase , | O3 kurią=RELATIVE@nested-clauses | V3 nupirko=buy:nupirkti | S3@new-subject-last muziejus=museum , | V2 [ yra=be@reported-tense-stays ] | C2 kopija=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , O3 S3 V3 , V2 C2
        - S V , L2 C2 V2 S2 , O3 (S3 V3)
      not: kurią > kuri / kurį / kurios @relative-word-form
    nested-clauses.3:
      say: X [ ar=QUESTION ] | V žinai=know+you , | L2 ar=whether | S2 vairuotojai=driver+PLURAL , | S3 kurių=whose-link@nested-clauses sunkvežimiai=truck+PLURAL | T3 vakar=yesterday | V3 susidūrė=collide , | T2 vis_dar=still | V2 [ yra=be ] | P2 ligoninėje=hospital+in ?
      clauses: 2=O 3=in-S2
      also:
        - X V , L2 S2 , S3 (T3 V3) , (T2 V2) P2
        - X V , L2 T2 V2 P2 S2 , S3 (T3 V3)
    nested-clauses.4:
      say: V džiaugiuosi=glad:džiaugtis+i , | L2 kad=that-clause | S2 skyrius=chapter , | O3 kurį=RELATIVE@nested-clauses | S3 [ mano=my ] redaktorė=editor:redaktorė | V3 laikė=consider-regard | C3 nereikalingu=superfluous , | V2 tapo=become | C2 skaitytojų=reader+PLURAL mėgstamiausiu=favorite .
      clauses: 2=O 3=in-S2
      also:
        - V , L2 C2 V2 S2 , O3 S3 V3 C3
        - džiaugiuosi, kad skyrius, kurį mano redaktorė laikė nereikalingu, tapo mėgstamiausiu skaitytojų.
        - V , L2 S2 , O3 (C3 V3 S3 / S3 C3 V3) , V2 C2
    nested-clauses.5:
      say: S gydytojai=doctor+PLURAL | V įspėja=warn , | L2 kad=that-clause | S2 žmonės=people , | S3 kurie=RELATIVE@nested-clauses | M3 per=too mažai=little-amount | V3 miega=sleep , | V2 [ yra=be ] | C2 imlesni=prone:imlus+more | O2 infekcijoms=infection+PLURAL+DATIVE .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 (M3 V3) , (V2-C2 O2) / S V , L2 (O2 C2) V2 S2 , S3 (M3 V3)
      not: kurie > kuriuos / kurių / kuris @relative-word-form
    the-aside.1:
      say: S sprendimas=decision , | X@aside-after-phrase reikia=must:reikėti pasakyti=say:pasakyti@fixed-expression(reikia_pasakyti) , | V [ buvo=be+AUXILIARY ] | Vb priimtas=accept+PASSIVE>make | M per=too greitai=quickly ir=and be=without jokių=none>any konsultacijų=consultation .
      also:
        - X , S V Vb M / S V Vb , X , M / S V Vb M , X
        - sprendimas, reikia pasakyti, buvo priimtas be jokių konsultacijų ir per greitai.
      not: pasakyti > pasakytas / pasako / pasakė @fixed-expression(reikia_pasakyti)
    the-aside.2:
      say: S [ mano=my ] vyresnis_brolis=older-brother , | S2 kuris=RELATIVE , | X2 beje=incidentally@extra-information , | V2 nepakenčia=abhor | O2 ilgų=long kalbų=speech+PLURAL , | V kalbėjo=speak | T beveik=almost dvi=two valandas=hour+PLURAL .
      clauses: 2=in-S
      also: S , S2 , X2 , (V2 O2) , (V T) / S , S2 O2 , X2 , V2 , V T
      not: kuris > kurį / kurio / kuri @relative-word-form
    the-aside.3:
      say: S kalnų=mountain kelias=road , | X@aside-after-phrase kaip=as tikriausiai=probably prisimenate=remember+you@extra-information , | T žiemą=winter | V garsėja=famous:garsėti>notoriously | O [ savo=its:savo ] klastingumu=treacherous:klastingumas .
      also: (X , S / S , X ,) (T V-O) / T S , X , V O / X , T S V O / S T , X , V O
    the-aside.4:
      say: S jos=her panašumas=resemblance į=to motiną=mother:motina – | X@aside-after-phrase [ ir=and ] [ aš=i ] neperdedu=not+exaggerate@extra-information – | V [ yra=be ] | C [ tiesiog=simply>really ] neįtikėtinas=uncanny .
      also: S V C , X / S V – X – C
    the-aside.5:
      say: S mūsų=our metodas=method , | L2 jei=if@extra-information | O2 jį=it:jis | X2 [ apskritai=generally:apskritai ] | V2 galima=can+IMPERSONAL | V2b vadinti=call-name | C2 metodu=method+INSTRUMENTAL , | T iš_pradžių=at-first | V buvo=be | C gana=rather padrikas=haphazard .
      also:
        - S , L2 ((O2 X2) V2 / X2 V2 O2) V2b C2 , (T V-C) / T S , L2 ((O2 X2) V2 / X2 V2 O2) V2b C2 , V C
        - S , L2 X2 V2 V2b O2 C2 , (T V-C) / S , L2 (O2 X2) V2 V2b C2 , V T C
      not: metodu > metodą / metodo / metodui @complement-case(INSTRUMENTAL)
    story.1:
      say: S Leo=leo | V bijojo=fear-verb , | L2 kad=that-clause | S2 draugai=friend , | S3 kurie=RELATIVE | V3 įkvėpė=inspire | O3 jo=his veikėjus=character-story , | V2 įsižeis=resent | O2 dėl=because-of savo=their:savo portretų=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: P romane=novel+in , | X@aside-after-phrase reikia=must:reikėti pripažinti=admit , | V@verb-before-new-subject buvo=be+AUXILIARY | M smulkiai=in-detail | Vb aprašytos=describe | S@new-subject-last visos=all jų=their keistenybės=idiosyncrasy .
    story.3:
      say: X@comment-first jo=his siaubui=consternation , | S ponia_Novak=ms-novak , | C@aside-after-phrase išdidžiosios=haughty karalienės=queen prototipas=model-original , | V paprašė=ask-request | Vb susitikti=meet>see .
    story.4:
      say: V manau=think+i , | L2 kad=that-clause | S2 karalienė=queen , | O3 kurią=RELATIVE | S3 visi=everyone | V3 vadina=call-name | C3 nesukalbama=difficult:nesukalbamas , | V2 yra=be | C2 vienintelė=sole protinga=sensible jūsų=your:jūsų veikėja=character-story:veikėja .
      clauses: 2=O 3=in-S2
    story.5:
      say: T tada=then , | M netarusi=without+say:tarti nė=even:nė vieno=one priekaišto=reproach žodžio=word , | S ji=she | V įteikė=hand-verb | R jam=he | O keturiasdešimties=forty rašybos=spelling klaidų=mistake sąrašą=list .
  questions:
    - Ką ponia Novak manė apie karalienę? | Kad ji protinga. | Kad ji žiauri. | Kad ji nuobodi.
    - Ką ji įteikė Leo? | Klaidų sąrašą. | Savo advokato laišką. | Knygą autografui.

near-misses:
  title: Per plauką
  patterns:
    deciding-factor:
      name: Kas viską nulėmė
      shape:
        - jei ne S , S V+tų
        - jei ne S , S būtų V+ęs
      notes: were-it-not-with(jei_ne) form-needed(NOMINATIVE) unreal-result-with(būtų)
    on-the-verge:
      name: Kas tuoj tuoj įvyks
      shape:
        - S yra ant … ribos
        - S buvo be+V+ąs
        - S vos ne+V
      notes: on-the-verge-with(ant_…_ribos) on-the-verge-with(buvo_beužmiegąs) nearly-with(vos_ne-)
  sentences:
    deciding-factor.1:
      say: L2 jei=if ne=not@were-it-not-with(jei_ne) | S2 kasmetinė=annual subsidija=subsidy , | S teatras=theater | T [ jau=already ] seniai=long-ago | V būtų=be+CONDITIONAL | Vb užsidaręs=close:užsidaryti+PARTICIPLE .
      also:
        - L2 S2 , (S (T V) Vb / S V Vb T / T S V Vb) / S (T V) Vb , L2 S2 / S , L2 S2 , (T V) Vb
        - jei ne kasmetinė subsidija, teatras jau būtų seniai užsidaręs.
      not: kasmetinė subsidija > kasmetinę subsidiją / kasmetinei subsidijai / kasmetine subsidija @form-needed(NOMINATIVE)
    deciding-factor.2:
      say: L2 jei=if ne=not@were-it-not-with(jei_ne) | S2 jūsų=your:jūsų išmintingas=wise patarimas=counsel , | S [ aš=i ] | V būčiau=be+CONDITIONAL | Vb pasirašiusi=sign+PARTICIPLE | O tą=that sutartį=contract .
      also:
        - L2 S2 , (S V O Vb / (S O) V Vb) / (S V (O Vb) / (S O) V Vb) , L2 S2
        - jei ne išmintingas jūsų patarimas, aš būčiau pasirašiusi tą sutartį.
        - aš būčiau pasirašiusi tą sutartį, jei ne išmintingas jūsų patarimas.
      not: pasirašiusi > pasirašiau / pasirašyti @form-needed(PARTICIPLE) / pasirašęs @form-matches-speaker
    deciding-factor.3:
      say: L2 jei=if ne=not@were-it-not-with(jei_ne) | S2 kasdienis=daily varginantis=exhausting>drudgery indų=dishes plovimas=wash:plovimas , | S mano=my darbas=job | V būtų=be+CONDITIONAL | C tobulas=perfect .
      also:
        - S V C , L2 S2 / S , L2 S2 , V C
        - jei ne varginantis kasdienis indų plovimas, mano darbas būtų tobulas.
        - mano darbas būtų tobulas, jei ne varginantis kasdienis indų plovimas.
    deciding-factor.4:
      say: L2 jei=if>without ne=not@were-it-not-with(jei_ne) | S2 įspūdingas=remarkable mūsų=our vartininkės=goalkeeper:vartininkė vikrumas=agility , | V būtume=be+we+CONDITIONAL | Vb pralaimėjusios=lose-game+PARTICIPLE | O finalą=final-match .
      also:
        - L2 S2 , (V O) Vb / (V-Vb O) , L2 S2
        - jei ne mūsų vartininkės įspūdingas vikrumas, būtume pralaimėjusios finalą.
        - būtume pralaimėjusios finalą, jei ne mūsų vartininkės įspūdingas vikrumas.
    deciding-factor.5:
      say: L2 jei=if ne=not@were-it-not-with(jei_ne) | S2 [ jo=his ] drovumas=timidity , | S visi=everyone | V žinotų=know+CONDITIONAL | O apie=about jo=his gabumus=aptitude muzikai=music+DATIVE .
      also:
        - L2 S2 , O (V S) / (S V O / O V S) , L2 S2
        - L2 S2 , S O V
      not: drovumas > drovumo / drovumą / drovumui @form-needed(NOMINATIVE)
    on-the-verge.1:
      say: S įmonė=company | V buvo=be | P ant=on žlugimo=collapse-noun ribos=verge@on-the-verge-with(ant_…_ribos) , | L2 kai=when-link | S2 [ viena=one ] filantropė=philanthropist:filantropė | V2 sumokėjo=pay:sumokėti | O2 jos=its:jos skolas=debt+PLURAL .
      also:
        - S V P , L2 O2 V2 S2 / L2 S2 V2 O2 , S V P
        - L2 S V P , (S2 V2 O2 / O2 V2 S2)
        - S V P , L2 S2 O2 V2 / L2 O2 V2 S2 , S V P
      not: ribos > riba / ribą / riboje @preposition-takes-case(ant,GENITIVE)
    on-the-verge.2:
      say: P šiose=this upėse=river+PLURAL+in | T kadaise=formerly | V@verb-before-new-subject knibždėjo=teem | S@new-subject-last žuvų=fish+PLURAL , | S2 kurios=RELATIVE | T2 dabar=now | V2 [ yra=be ] | P2 ant=on išnykimo=extinction ribos=verge@on-the-verge-with(ant_…_ribos) .
      clauses: 2=in-S
      also:
        - (P T) V S , S2 (T2 V2) P2
        - (P T) V S , S2 V2 P2 T2
      not: išnykimo > išnykimas / išnykimą / išnykti @form-needed(GENITIVE)
    on-the-verge.3:
      say: S [ aš=i ] | T [ jau=already ] | V buvau=be+AUXILIARY | Vb bepradedanti=begin+PARTICIPLE>verge@on-the-verge-with(buvau_bepradedanti) | Vc barti=rebuke:barti | O padėjėją=assistant , | L2 kai=when-link | V2 pastebėjau=notice+i | O2 savo=my:savo [ pačios=own:pats ] klaidą=mistake .
      also:
        - S (T V) Vb (Vc O) , L2 V2 O2 / L2 V2 O2 , S (T V) Vb Vc O
        - L2 S (T V) Vb Vc O , V2 O2
    on-the-verge.4:
      say: T po=after daugelio=many:daugelis metų=year spėlionių=conjecture | S mokslininkai=scientist+PLURAL | Tb tuoj_tuoj=about-to>verge@on-the-verge-with(tuoj_tuoj) | V įmins=unravel+FUTURE | O [ šią=this ] paslaptį=mystery .
      also:
        - S T Tb V O / T (S O) Tb V / S Tb V O T
        - po daugelio spėlionių metų mokslininkai tuoj tuoj įmins šią paslaptį.
    on-the-verge.5:
      say: S naujiena=news | O ją=she | M taip=so-degree | V pradžiugino=elated:pradžiuginti , | L2 kad=that-clause | S2 [ ji=she ] | X2 vos=barely>verge@nearly-with(vos_ne-) | V2 neapsiverkė=not+cry:apsiverkti>tear .
      also:
        - (S (O M V) / O (S M-V)) , L2 S2 X2 V2
        - M (O V) S , L2 S2 X2 V2
      not: vos neapsiverkė > neapsiverkė vos @word-before-word(vos,neapsiverkė) / vos neapsiverkti / vos neapsiverkiau @verb-agrees
    story.1:
      say: S Tomas=tom | T jau=already | V buvo=be+AUXILIARY | Vb beužmiegąs=about-to+fall-asleep , | L2 kai=when-link | S2 jo=his šuo=dog | V2 ėmė=begin:imti | M2 pašėlusiai=hysterically | V2b loti=bark .
    story.2:
      say: V2 neįstengdamas=unable:neįstengti+CONVERB | V2b nuraminti=calm-verb | O2 gyvūno=animal , | S jis=he | M nenoriai=reluctantly | V nusekė=follow:nusekti | P paskui=behind:paskui jį=it:jis | Pb į=to restoraną=restaurant .
    story.3:
      say: P virtuvėje=kitchen+in | Pb ant=on karštos=hot viryklės=stove | T jau=already | V@verb-before-new-subject buvo=be+AUXILIARY | Vb beužsidegąs=about-to+catch-fire | S@new-subject-last apsvilęs=singe rankšluostis=towel .
    story.4:
      say: L2 jei=if ne=not | S2 didvyriškas=heroic šuo=dog , | S Tomas=tom | V būtų=be+CONDITIONAL | Vb praradęs=lose | O viską=everything .
    story.5:
      say: L tačiau=however | S didvyris=hero-brave | O@topic-before-comment viryklės=stove | V nepaisė=ignore | L2 ir=and | M2 ilgesingai=wistfully | V2 žvelgė=gaze | O2 į=to šaldytuvą=refrigerator .
      clauses: 2=main
  questions:
    - Kas vos neužsidegė? | Rankšluostis. | Užuolaida. | Valgiaraštis.
    - Kas iš tiesų domino šunį? | Šaldytuvas. | Dūmai. | Katė lauke.

economy:
  title: Kalbos ekonomija
  patterns:
    leaving-out-repeats:
      name: Pasikartojančių žodžių praleidimas
      shape: S V O , o S – O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Nuoroda į tai, kas minėta, iš eilės
      shape:
        - pirmasis C , o pastarasis C
        - S ir S V atitinkamai O ir O
      notes: former-latter-with(pirmasis,pastarasis) respectively-with(atitinkamai)
      forms:
        - pirmasis → pirmoji
        - pastarasis → pastaroji
  sentences:
    leaving-out-repeats.1:
      say: R@topic-first vieniems=one+PLURAL+DATIVE>some+people | O laimę=happiness | V@verb-before-new-subject teikia=give:teikti>find | S@new-subject-last spontaniškumas=spontaneity , | L2 [ o=and:o ] | R2@topic-first kitiems=other+DATIVE@repeat-left-out – | S2@new-subject-last kruopščiai=carefully:kruopščiai suplanuota=plan-verb:suplanuoti rutina=routine .
      clauses: 2=main
      also:
        - (O R V S / R S V O) , L2 R2 – S2 / R O V S2 , L2 R2 – S
        - R V O S , L2 R2 – S2 / S (V O) R , L2 S2 – R2
      not: kitiems > kiti / kitus / kitais @parallel-halves
    leaving-out-repeats.2:
      say: S [ mano=my ] jaunesnė_sesuo=younger-sister | V turi=have | O gabumų=knack | R@focus-last mokslui=science+DATIVE , | L2 o=and:o | S2 aš=i@repeat-left-out – | R2@focus-last kulinarijai=cooking+DATIVE .
      clauses: 2=main
      also:
        - S O V R , L2 S2 – R2
        - S V R O , L2 S2 – R2
      not: kulinarijai > kulinarija / kulinariją / kulinarijos @parallel-halves
    leaving-out-repeats.3:
      say: S pirmasis=first kritikas=critic | V pavadino=call-name:pavadinti | O romaną=novel | C lyrišku=lyrical , | S2 antrasis=second@repeat-left-out – | C2 sentimentaliu=sentimental , | L3 [ o=and:o ] | S3 trečiasis=third – | C3 nuobodžiu=tedious .
      clauses: 2=main 3=main
      also: (S O) V C , S2 – C2 , L3 S3 – C3
      not: nuobodžiu > nuobodų / nuobodaus / nuobodžiam @parallel-halves
    leaving-out-repeats.4:
      say: R@topic-first pristatymui=presentation+DATIVE | S [ mes=we ] | V skyrėme=allot | O dvi=two valandas=hour+PLURAL , | L2 o=and:o | R2@topic-first klausimams=question+PLURAL+DATIVE@repeat-left-out – | O2@focus-last tik=only dešimt=ten minučių=minute+PLURAL .
      clauses: 2=main
      also: (S (R V O) / R S V O / O S V R) , L2 (R2 – O2 / O2 – R2)
    leaving-out-repeats.5:
      say: S ji=she | V galėjo=can+PAST | Vb apsimesti=feign | C serganti=sick>illness , | L2 kad=so-that | V2 išvengtų=avoid:išvengti+CONDITIONAL | O2 susirinkimo=meeting , | L3 bet=but | V3 nepanoro=not+want:panorti>choose@repeat-left-out .
      clauses: 3=main
      also:
        - S V Vb C , L2 O2 V2 , L3 V3 / L2 V2 O2 , S V Vb C , L3 V3
        - S , L2 V2 O2 , V Vb C , L3 V3
    former-and-latter.1:
      say: S [ aš=i ] | V turiu=have | O katę=cat ir=and šunį=dog – | S2 pirmoji=former-first+FEMININE@former-latter-with(pirmoji,pastarasis) | C2 tingi=lazy , | L3 [ o=and:o ] | S3 pastarasis=latter | C3 energingas=energetic .
      clauses: 2=main 3=main
      not: pirmoji > pirmasis / pirmieji @word-agrees-with(pirmoji,katė) / pirmąją @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P pagrindiniame=main pastate=building+in ir=and priestate=annex+in | V yra=exist>have | X@particle-before-focus(atitinkamai) atitinkamai=respectively@respectively-with(atitinkamai) | S@new-subject-last dvidešimt=twenty ir=and dvylika=twelve kambarių=room+PLURAL .
      also: P X V S / P V S X
      not: atitinkamai > atitinkamas / atitinkama / atitinkamą @form-needed(ADVERBIAL)
    former-and-latter.3:
      say: L2 jei=if | V2 reikia=must:reikėti | V2b rinktis=choose:rinktis | O2 tarp=between meilikavimo=flattery ir=and atviros=candid kritikos=criticism , | S [ aš=i ] | V teikiu_pirmenybę=prefer:teikti_pirmenybę | O pastarajai=latter+DATIVE@stand-in-word(pastarajai) .
      also: L2 V2 V2b O2 , S O V / S V O , L2 V2 V2b O2
      not: pastarajai > pastaroji / pastarąją / pastarosios @verb-takes-case(teikti_pirmenybę,DATIVE)
    former-and-latter.4:
      say: S jų=their sūnus=son ir=and dukra=daughter | V studijuoja=study | X@particle-before-focus(atitinkamai) atitinkamai=respectively@respectively-with(atitinkamai) | O zoologiją=zoology ir=and antropologiją=anthropology .
      also:
        - S X V O / S V O X
        - jų dukra ir sūnus studijuoja atitinkamai antropologiją ir zoologiją.
    former-and-latter.5:
      say: S [ mes=we ] | V svarstėme=consider | O apie=about medieną=wood ir=and plieną=steel , | L2 bet=but | S2 tik=only pastarasis=latter@stand-in-word(pastarasis) | V2 buvo=be | C2 pakankamai=sufficiently patvarus=durable .
      clauses: 2=main
      also: S V O , L2 C2 V2 S2
    story.1:
      say: S Tomas=tom ir=and Omaras=omar | V dalyvavo=take-part | P sriubų=soup konkurse=contest+in – | S2 pirmasis=former-first | M2@manner-after-subject užtikrintai=confidently , | L3 o=and:o | S3 antrasis=second>latter | M3@manner-after-subject per_klaidą=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tomas=tom | V atsinešė=bring:atsinešti | O įspūdingą=formidable retų=rare prieskonių=spice kolekciją=collection , | L2 o=and:o | S2 Omaras=omar – | O2 vienintelį=sole svogūną=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first visų=everyone nuostabai=amazement , | S virėjas=cook-noun ir=and mokytojas=teacher | V užėmė=finish-rank | Xb@particle-before-focus(atitinkamai) atitinkamai=respectively | O antrąją=second ir=and pirmąją=first vietas=place .
    story.4:
      say: S Omaras=omar | C pasibaisėjęs=aghast | V suprato=realize>discover , | L2 kad=that-clause | R2 teisėjams=judge-contest | V2 nunešė=carry:nunešti | O2 atsarginį=spare Tomo=tom puodą=pot .
      clauses: 2=O
    story.5:
      say: V2 pralaimėjęs=lose-game+PARTICIPLE | R2 pats=self sau=self:savęs , | S Tomas=tom | V buvo=be | C didžiadvasis=magnanimous , | L3 tad=so:tad | S3 jis=he | V3 pasiliko=keep | O3 medalį=medal , | L4 o=and:o | S4 Omaras=omar – | O4 gėles=flower .
      clauses: 3=main 4=main
  questions:
    - Kodėl Omaras laimėjo? | Jis per klaidą patiekė Tomo sriubą. | Jis naudojo retus prieskonius. | Teisėjai labai mėgo svogūnus.
    - Ką pasiliko Omaras? | Gėles. | Medalį. | Puodą.

the-last-word:
  title: Paskutinis žodis
  patterns:
    conceding-then-returning:
      name: Pripažinti ir grįžti prie savo minties
      shape:
        - tiesa , S V , tačiau S V
        - gal S ir C , bet S V
      notes: concede-return-with(tiesa,tačiau) concede-return-with(gal_…_ir,bet)
    all-the-more:
      name: Priežastis, kuri viską sustiprina
      shape:
        - S dar C+esnis dėl to , kad S V
        - S V O dar labiau , nes S V
      notes: all-the-more-with(dar_labiau) form-needed(COMPARATIVE) reason-with(dėl_to\,_kad)
  sentences:
    conceding-then-returning.1:
      say: X tiesa=admittedly@concede-return-with(tiesa,tačiau) , | S metodas=method | C pasenęs=outmoded , | L2 tačiau=but:tačiau | S2 [ jis=it:jis ] | T2 vis_dar=still | V2 veikia=work-function | M2 geriau=well+COMPARATIVE | M2b už=than:už bet_kurį=any:bet_kuris kitą=other .
      clauses: 2=main
      also:
        - S , X , C , L2 S2 T2 V2 M2 M2b
        - X , S C , L2 (T2 S2 V2 M2 M2b / S2 T2 M2 V2 M2b)
        - tiesa, kad metodas pasenęs, tačiau jis vis dar veikia geriau už bet kurį kitą.
      not: tačiau > negu / kad / nebent @concede-return-with(tiesa,tačiau)
    conceding-then-returning.2:
      say: C tiesa=truth>true@concede-return-with(tiesa,tačiau) , | L2 [ kad=that-clause ] | O2@topic-first daugelį=many:daugelis užduočių=task+PLURAL | V2 galima=can+IMPERSONAL | V2b automatizuoti=automate , | L3 tačiau=but:tačiau | S3 žmogaus=person>human nuovoka=judgment | V3 išlieka=remain:išlikti | C3 svarbiausia=paramount .
      clauses: 2=S 3=main
      also: C , L2 (O2 V2 V2b) , L3 (S3 V3 C3 / C3 V3 S3)
    conceding-then-returning.3:
      say: X gal=perhaps:gal>may@concede-return-with(gal_…_ir,bet) | S jis=he | C [ ir=EMPHASIS ] atsiskyrėlis=recluse , | L2 bet=but | T2 niekada=never | V2 neatsisakė=not+refuse | V2b padėti=help | R2 kaimynui=neighbor+DATIVE .
      clauses: 2=main
      also: (X S) C , L2 (T2-V2 V2b R2)
      not: bet niekada neatsisakė > bet niekada atsisakė @negative-concord(niekada) / negu niekada neatsisakė / kad niekada neatsisakė @concede-return-with(gal_…_ir,bet)
    conceding-then-returning.4:
      say: V pripažįstu=concede+i@concede-return-with(pripažįstu,bet) , | L2 [ kad=that-clause ] | V2 buvai=be+you | C2 pavargęs=tired , | L3 bet=but | S3 tai=that:tai | V3 nepateisina=not+excuse-verb | O3 tavo=your niekinamų=disparaging pastabų=remark+PLURAL .
      clauses: 2=O 3=main
      also:
        - V , L2 V2 C2 , L3 (S3 O3) V3
        - pripažįstu, kad buvai pavargęs, bet tai nepateisina niekinamų tavo pastabų.
        - V , L2 C2 V2 , L3 S3 V3 O3 / V2 C2 , V , L3 S3 V3 O3
      not: bet > negu / nebent / užuot @concede-return-with(pripažįstu,bet)
    conceding-then-returning.5:
      say: X žinoma=of-course@concede-return-with(žinoma,bet) , | S [ mes=we ] | V turėjome=have | O dvejonių=qualm+PLURAL , | L2 bet=but | S2 faktas=fact | V2 lieka=remain | C2 faktu=fact+INSTRUMENTAL@fixed-expression(faktas_lieka_faktu) – | S3 planas=plan | V3 pavyko=succeed .
      clauses: 2=main 3=main
      also: (X , (S O) V / O , X , S V / S , X , V O) , L2 S2 V2 C2 – S3 V3
    all-the-more.1:
      say: S jos=her sėkmė=success | C dar=even:dar>all-the-more@all-the-more-with(dar) įspūdingesnė=remarkable+COMPARATIVE | M dėl=because-of to=that , | L2 kad=that-clause>because | S2 ji=she | V2 neturėjo=not+have | O2@object-between-verbs kuo=anyone:kas>nobody | V2b sekti=emulate .
      also:
        - S C M , L2 V2 O2 V2b / M , L2 S2 V2 O2 V2b , S C ~S2
        - S M C , L2 S2 V2 O2 V2b
      not: įspūdingesnė > įspūdingiausia @form-needed(COMPARATIVE) / įspūdingesnis / įspūdingiau @adjective-agrees
    all-the-more.2:
      say: S tyla=silence | V buvo=be | C dar=even:dar>all-the-more@all-the-more-with(dar) nejaukesnė=unnerving+COMPARATIVE | M dėl=because-of to=that , | L2 kad=that-clause>because | S2 namas=house | V2 buvo=be | C2 pilnas=full vaikų=child+PLURAL .
      also:
        - M , L2 S2 V2 C2 , S V C
        - tyla buvo dar nejaukesnė dėl to, kad namas buvo vaikų pilnas.
        - S (V M) C , L2 S2 V2 C2
      not: nejaukesnė > nejaukiausia @form-needed(COMPARATIVE) / nejaukesnis / nejaukiau @adjective-agrees
    all-the-more.3:
      say: O@topic-first jūsų=your:jūsų apsilankymą=visit-noun | S [ aš=i ] | V vertinu=value-verb | M@focus-last dar_labiau=all-the-more@all-the-more-with(dar_labiau) , | L2 nes=because | V2 esate=be+you | C2 tokia=such>so-degree užsiėmusi=busy .
      also: (S (O V M) / O S M V / M S V O) , L2 V2 C2
    all-the-more.4:
      say: S klaida=mistake | C dar=even:dar>all-the-more@all-the-more-with(dar) ironiškesnė=ironic+COMPARATIVE | M dėl=because-of to=that , | L2 kad=that-clause>because | S2 [ ji=it:ji ] | V2 įsivėlė=appear:įsivelti | P2 į=into knygą=book apie=about tikslumą=accuracy .
      also:
        - M , L2 S2 V2 P2 , S C
        - klaida tuo ironiškesnė, kad ji įsivėlė į knygą apie tikslumą.
        - klaida dar ironiškesnė tuo, kad ji įsivėlė į knygą apie tikslumą.
        - S M C , L2 S2 V2 P2
      not: dėl to > dėl tai / dėl tą / dėl tuo @preposition-takes-case(dėl,GENITIVE)
    all-the-more.5:
      say: O@topic-first šios=this bibliotekos=library | E mums=we+DATIVE | V reikia=need | M@focus-last dar_labiau=all-the-more@all-the-more-with(dar_labiau) , | L2 nes=because | S2 kitos=other | P2 apylinkėje=vicinity+in | V2 nėra=not+exist .
      also:
        - (E (O V M) / O E (V M)) , L2 (S2 P2 V2)
        - M E V O , L2 (S2 P2 V2)
    story.1:
      say: T praėjus=pass>after dešimčiai=ten metų=year nuo=since atvykimo=arrive:atvykimas į=to miestą=town , | S Mija=mia | V pakvietė=invite | O visus=all savo=her:savo draugus=friend | M@focus-last vakarienės=dinner .
    story.2:
      say: X tiesa=admittedly , | T dažnai=often | V versdavau=make:versti+i+CAUSATIVE | O@object-after-verb jus=you-plural | Vb laukti=wait , | L2 bet=but | T2 šįvakar=tonight | V2 atėjau=come+i>arrive | C2 pirma=first .
      clauses: 2=main
    story.3:
      say: S jūsų=your:jūsų draugystė=friendship | C dar=even:dar>all-the-more brangesnė=precious | M dėl=because-of to=that , | L2 kad=that-clause>because | V2 atvykau=come:atvykti+i | P2 čia=here | C2 svetima=stranger:svetimas .
    story.4:
      say: M nebyliu=tacit susitarimu=agreement:susitarimas | S niekas=nobody | V neužsiminė=not+mention , | L2 kad=that-clause | S2 Leo=leo | V2 pasuko=set-clock | O2 jos=her laikrodį=watch-noun | M2 valanda=hour į_priekį=ahead .
      clauses: 2=O
    story.5:
      say: X gal=perhaps:gal>may | T ne=not visada=always | V esate=be+you | C punktuali=punctual , | Xb@address-last miela=dear Mija=mia , | L2 bet=but | O2 jūsų=you:jūs | T2 visada=always | V2 buvo=be | C2@complement-after-verb verta=worth | V2b laukti=wait>wait-noun .
      clauses: 2=main
  questions:
    - Ką šventė Mija? | Dešimt metų mieste. | Savo gimtadienį. | Naujos studijos atidarymą.
    - Kodėl ji atėjo pirma? | Leo buvo persukęs jos laikrodį. | Ji atvažiavo taksi. | Kiti pasiklydo.
