understatement:
  title: Pehmelt öeldes
  patterns:
    double-negative:
      name: Jaatamine vastupidise eitamise kaudu
      shape:
        - S ei ole võimatu
        - ei ole ebatavaline , et …
      notes: double-negative
      forms:
        - tavaline → ei ole ebatavaline
        - võimalik → ei ole võimatu
    dry-irony:
      name: Kuiv iroonia
      shape:
        - S ei ole just C
        - S on kõike muud kui C
      notes: understatement-with(ei_ole_just) understatement-with(kõike_muud_kui)
  sentences:
    double-negative.1:
      say: V@verb-before-clause ei=not ole=be | C ebatavaline=unusual@double-negative , | L2 et=that-clause | S2 hinnad=price+PLURAL | T2 sel=this aastaajal=year+time+at | V2@verb-last-after(et) kõiguvad=fluctuate .
      clauses: 2=S
      also: V C , L2 (S2 V2 T2 / T2 (S2 V2)) / T2 V C , L2 S2 V2
      not: ei ole > ei on / ei olema @plain-verb-with(ei) / mitte on @negation-with(ei)
    double-negative.2:
      say: S teie=your:teie ettepanek=proposal | V ei=not ole=be | C [ ilma=without ] voorusteta=merit+PLURAL+without@double-negative , | L2 kuid=but:kuid | S2 [ see=it ] | V2 vajab=need | O2 realistlikumat=realistic+COMPARATIVE eelarvet=budget .
      clauses: 2=main
      not: voorusteta > voorused / voorusi / voorustega @preposition-takes-case(ilma,ABESSIVE)
    double-negative.3:
      say: S kahe=two pere=family+GENITIVE leppimine=reconciliation | V ei=not ole=be | T isegi=even praegu=now:praegu | C võimatu=impossible@double-negative .
      also: S V C T / T V S C
      not: võimatu > võimatut @complement-case(NOMINATIVE) / ebavõimalik / võimalikuta @form-of-word(võimalik,võimatu)
    double-negative.4:
      say: S [ ma=i ] | V ei=not saa=can | Vb öelda=say , | L2 et=that-clause | S2 [ ma=i ] | V2 ei=not@double-negative tunneks=feel+CONDITIONAL | M2 [ oma=own>my ] üliõpilasaastate=student+year+PLURAL järele=for:järele | O2 nostalgiat=nostalgia .
      clauses: 2=O
      also: S V Vb , L2 S2 (V2 O2 M2 / M2 O2 V2)
    double-negative.5:
      say: S nii=so-degree>such vaevarikka=arduous teekonna=journey+GENITIVE riskid=risk+PLURAL | V ei=not ole=be | E meile=we+to | C teadmata=know+without>unaware@double-negative .
      also:
        - E V (C S)
        - S E C V
    dry-irony.1:
      say: S kolme=three vihmavarju=umbrella kaotamine=lose+VERBAL_NOUN | T ühe=one nädalaga=week+within | V ei=not ole=be | X just=exactly:just>hardly-ironic@understatement-with(ei_ole_just) | C eksimatu=infallible mälu=memory+GENITIVE tõend=proof .
      also:
        - T S V X C / S T X C V / S T C X V
        - kolme vihmavarju ühe nädalaga kaotamine ei ole just eksimatu mälu tõend.
    dry-irony.2:
      say: S meie=our hotell=hotel | P@place-after-subject lennujaama=airport ja=and kiirtee=highway vahel=between | V oli=be+PAST | C kõike=everything>anything-but@understatement-with(kõike_muud_kui) muud=other:muu kui=than rahulik=tranquil .
      also: meie hotell kiirtee ja lennujaama vahel oli kõike muud kui rahulik.
      not: muud kui > muud aga / muud vaid / kui muud @fixed-expression(kõike_muud_kui)
    dry-irony.3:
      say: M su=your sõnumi=message järgi_otsustades=judging-by | V ei=not ole=be | S lühidus=brevity | X just=exactly:just@understatement-with(ei_ole_just) | C su=your suurim=great-degree+SUPERLATIVE tugevus=strong-point .
      also: S V M X C / S V X C , M
      not: ei ole > ei on / ei oled @plain-verb-with(ei) / mitte on @negation-with(ei)
    dry-irony.4:
      say: S kaks=two porgandit=carrot ja=and [ üks=one ] külm=cold kartul=potato | V ei=not ole=be | X just=exactly:just>hardly-ironic@understatement-with(ei_ole_just) | C rikkalik=opulent õhtusöök=dinner .
      also:
        - S (X C) V
        - üks külm kartul ja kaks porgandit ei ole just rikkalik õhtusöök.
    dry-irony.5:
      say: S tema=her tehnilist=technical žargooni=jargon täis=full selgitus=explanation | V oli=be+PAST | E algajale=beginner+to | C kõike=everything>anything-but@understatement-with(kõike_muud_kui) muud=other:muu kui=than kasulik=helpful .
      also: S V C E / E V S C
      not: muud kui > muud aga / muud vaid / muud et @fixed-expression(kõike_muud_kui)
    story.1:
      say: T pärast=after tundidepikkust=hour+long vaevarikast=painstaking tööd=work-noun | V serveeris=serve+PAST | S Omar=omar | R Sarale=sara+to | O täiesti=completely musta=black sünnipäevakoogi=birthday+cake .
    story.2:
      say: C@emphasis-first meistriteos=masterpiece | S see=it | X just=exactly:just>hardly-ironic | V ei=not ole=be , | L2 aga=but | S2 keskosa=middle | V2 pole=not+be | C2 päris=entirely:päris maitseta=flavor+without .
      clauses: 2=main
    story.3:
      say: S nördinud=indignant Omar=omar | V proovis=try+PAST | O viilu=slice | Vb lõigata=cut | L2 ja=and | S2 nuga=knife | V2 murdus=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T siis=then | V saabus=arrive+PAST | S Tom=tom | M laitmatu=impeccable koogiga=cake+with , | O2 mille=RELATIVE | S2 Sara=sara | V2 oli=PAST_PERFECT | T2 nädal=week varem=earlier>beforehand | V2b tellinud=order .
      clauses: 2=in-M
    story.5:
      say: T pärast=after kümmet=ten abieluaastat=marriage+year , | X@aside-after-phrase mu=my kallis=dear , | V ei=not olnud=be+PAST | S see=this katastroof=calamity | C päris=wholly:päris ootamatu=unexpected .
  questions:
    - Mis juhtus, kui Omar proovis viilu lõigata? | Nuga murdus. | Taldrik kukkus maha. | Ta vigastas sõrme.
    - Miks Tom koogi tõi? | Sara oli selle tellinud. | Omar oli abi kutsunud. | See jäi restoranis üle.

speeches:
  title: Kõned
  patterns:
    rhetorical-question:
      name: Küsimus, mis ei vaja vastust
      shape:
        - kes meist poleks Vb+nud … ?
        - kas S tõesti V , et … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Kahe vastandi kõrvutamine
      shape:
        - S on C , S aga C
        - mitte … , vaid …
      notes: parallel-halves repeat-left-out
  sentences:
    rhetorical-question.1:
      say: S kes=who@rhetorical-question meist=we+among | V poleks=not+be+CONDITIONAL | T kunagi=ever>never | Vb järele_andnud=succumb | O@long-phrase-last kiusatusele=temptation+to | O2 raske=difficult ülesanne=task | V2@infinitive-last edasi_lükata=postpone ?
      clauses: 2=in-O
      also:
        - S (V T) Vb O (O2 V2)
        - S V T O Vb O2 V2
      not: meist > meid / meil / meile @form-of-word(meie,meist)
    rhetorical-question.2:
      say: O mida=what | V arvavad=think | M meist=we+about | S järelpõlved=posterity+PLURAL , | L2 kui=if | S2 [ me=we ] | V2 raiskame=squander | V2b [ ära=squander+PART ] | O2 kõik=everything , | O3 mille=RELATIVE | V3 oleme=PERFECT+we | V3b pärinud=inherit ?
      clauses: 3=in-O2
      notes: rhetorical-question
      also:
        - O (V (M S) / S (M V)) , L2 S2 V2 V2b O2 , O3 (V3 V3b) / O (V (M S) / S M V) , L2 V2 V2b O2 , O3 S2 (V3 V3b) / L2 S2 V2 V2b O2 , O3 (V3 V3b) , O (V (M S) / S M V)
        - O (V (M S) / S M V) , L2 S2 (V2 O2 V2b , O3 (V3 V3b) / O2 , O3 (V3 V3b) , V2b V2)
    rhetorical-question.3:
      say: S mis=what@rhetorical-question kasu=use-benefit | V on=be | M suurest=great-degree andest=talent+ELATIVE , | L2 kui=if>without | V2@verb-before-new-subject puudub=lack>without | S2 visadus=tenacity | O3 töö=work-noun | V3@infinitive-last lõpetada=finish ?
      clauses: 3=in-S2
      also:
        - S (V M) , L2 V2 S2 (O3 V3) / L2 V2 S2 O3 V3 , S V M
        - S (V M) , L2 S2 O3 V3 V2
      not: suurest andest > suur anne / suurt annet / suure ande @verb-takes-case(kasu_olema,ELATIVE)
    rhetorical-question.4:
      say: M kuidas=how@rhetorical-question | S [ ma=i ] | V saaksin=can+CONDITIONAL | O sellist=such südametut=callous käitumist=behavior | Vb heaks_kiita=condone | L2 ja=and | O2 end=self | X2 ikkagi=nevertheless | C2 arstiks=doctor+TRANSLATIVE | V2@verb-after-object nimetada=call-name ?
      clauses: 2=main
      also: M (S V) (O Vb) L2 ((O2 X2) C2 V2 / V2 (O2 X2) C2 / X2 V2 O2 C2)
    rhetorical-question.5:
      say: X [ kas=QUESTION ] | S [ te=you-plural ] | Xb tõesti=really@rhetorical-question | V usute=believe , | L2 et=that-clause | S2 puhas=clean vesi=water | V2 on=be | C2 [ vaid=only:vaid ] kaup=commodity nagu=like-similar iga=every>any teine=other ?
      clauses: 2=O
      also: (X (S V Xb / Xb (S V)) / V S Xb) , L2 S2 V2 C2
      not: nagu iga teine > nagu teine iga / kuidas iga teine / nagu iga teist @fixed-expression(nagu_iga_teine)
    balanced-opposites.1:
      say: O@topic-first usaldus=trust-noun | V luuakse=create+IMPERSONAL>build | T paljude=many aastatega=year+PLURAL+COMITATIVE@parallel-halves , | L2 kuid=but:kuid | O2 [ see=it ] | V2 kaotatakse=lose+IMPERSONAL | T2 sekunditega=second-time+PLURAL+COMITATIVE .
      clauses: 2=main
      also: O V T , L2 V2 O2 T2
      not: sekunditega > sekundites / sekunditel / sekundid @time-case(COMITATIVE)
    balanced-opposites.2:
      say: S kuulsus=fame | V on=be | C kärarikas=loud:kärarikas ja=and üürike=ephemeral , | S2 tõeline=genuine sõprus=friendship | L2@linker-after-subject aga=whereas:aga@parallel-halves | C2 vaikne=quiet ja=and püsiv=lasting .
      clauses: 2=main
      notes: repeat-left-out
      also:
        - S V C , L2 S2 C2
        - kuulsus on üürike ja kärarikas, tõeline sõprus aga püsiv ja vaikne.
        - kuulsus on üürike ja kärarikas, tõeline sõprus aga vaikne ja püsiv.
        - kuulsus on kärarikas ja üürike, tõeline sõprus aga püsiv ja vaikne.
        - kuulsus on üürike ja kärarikas, aga tõeline sõprus püsiv ja vaikne.
    balanced-opposites.3:
      say: S me=we | V ei=not tulnud=come+PAST | X [ mitte=not:mitte ] | O minevikku=past-noun | Vb taga_nutma=lament , | L2 vaid=but-rather@parallel-halves | O2 tulevikuks=future+for | V2@verb-after-object valmistuma=prepare:valmistuma .
      clauses: 2=main
      also: S V X (O Vb) , L2 (O2 V2)
      not: vaid > aga @word-for-this-sense(vaid,aga) / kuigi / sest @fixed-pair(mitte,vaid)
    balanced-opposites.4:
      say: P üksinduses=solitude+in@parallel-halves | V õppisin=learn+PAST | S [ ma=i ] | Vb mõistma=understand:mõistma | O iseennast=self:iseenda , | P2 seltskonnas=companionship+in | L2@particle-second(aga) [ aga=whereas:aga>and ] | O2@focus-last teisi=other+PLURAL .
      clauses: 2=main
      also: (P (V S) / S V P) (Vb O) , (P2 L2) O2
      not: teisi > teised / teiste / teistele @object-case(PARTITIVE)
    balanced-opposites.5:
      say: M iga=every uue=new sõbraga=friend+with | S meie=our mured=sorrow+PLURAL | V kahanevad=diminish@parallel-halves | L2 ja=and | S2 [ meie=our ] rõõmud=joy+PLURAL | V2 mitmekordistuvad=multiply .
      clauses: 2=main
      also: M (V S) L2 (V2 S2) / S V M L2 S2 V2 / S V L2 S2 V2 M
    story.1:
      say: S linn=town | V kavatses=plan-verb+PAST | O vana=old lagunenud=derelict silla=bridge | Vb lammutada=demolish , | L2 seepärast=so:seepärast | V2 tõusis=stand-up+PAST | S2 härra_Silva=mr-silva | V2b kõnelema=speak:kõnelema .
      clauses: 2=main
    story.2:
      say: S kes=who>which teist=you-plural+among | V poleks=not+be+CONDITIONAL | T lapsena=child+as | P sellelt=that sillalt=bridge+from | Vb kala_püüdma=fish-verb | Vc õppinud=learn ?
    story.3:
      say: S tema=it:tema | V toetas=support+PAST | O meid=we | T meie=our nooruses=youth+in | L2 ja=and | S2 meie=we | V2 peame=must | V2b toetama=support | O2 teda=it:tema | T2 tema=its:tema vanaduses=old-age+in .
      clauses: 2=main
    story.4:
      say: T pärast=after tormilist=resounding aplausi=applause | V küsis=ask+PAST | S keegi=someone , | T2 kui_kaua=how-long | S2 remondi=repair-noun kavandamine=plan-verb:kavandama+VERBAL_NOUN | V2 aega_võtaks=take-time+CONDITIONAL .
      clauses: 2=O
    story.5:
      say: S härra_Silva=mr-silva | V võttis=take+PAST | P kotist=bag+from | O piinlikult_täpsed=meticulous joonised=technical-drawing+PLURAL , | O2 mille=RELATIVE | S2 ta=he | V2 oli=PAST_PERFECT lõpetanud=finish | T2 kakskümmend=twenty aastat=year varem=earlier .
      clauses: 2=in-O
  questions:
    - Mida härra Silva kuulajatele meenutas? | Kalapüügi õppimist. | Kooliteed. | Suurt üleujutust.
    - Mis tal kotis oli? | Remondi joonised. | Fotod tema naisest. | Sillast pärit kivi.

contracts:
  title: Lepingud
  patterns:
    rights-and-duties:
      name: Õiguste ja kohustuste sõnastamine
      shape:
        - E+l on õigus O Vb+da
        - S on kohustatud O Vb+ma
      notes: formal-right-with(on_õigus) formal-duty-with(on_kohustatud)
    remote-condition:
      name: Ebatõenäolise juhuga arvestamine
      shape:
        - kui S peaks Vb+ma , V S …
        - M korral V S …
      notes: remote-condition-with(kui_…_peaks) remote-condition-with(korral)
  sentences:
    rights-and-duties.1:
      say: E üürnikul=tenant+ADESSIVE | V on=be | S õigus=right-entitlement>entitled@formal-right-with(on_õigus) | O2 aeda=garden | V2@infinitive-last kasutada=use | Sb ja=and kohustus=obligation>obliged@formal-duty-with(on_kohustus) | O3 seda=it | V3@infinitive-last hooldada=maintain .
      clauses: 2=in-S 3=in-Sb
      also: E V S (O2 V2) Sb (O3 V3)
      not: üürnikul > üürnik / üürnikku / üürnikule @experiencer-case(ADESSIVE)
    rights-and-duties.2:
      say: S kõik=all töötajad=employee+PLURAL | V on=be | C kohustatud=obliged>require@formal-duty-with(on_kohustatud) | Vb järgima=adhere:järgima | O labori=laboratory+GENITIVE rangeid=stringent ohutusreegleid=safety+rule+PLURAL .
      also:
        - S V C O Vb / O V C Vb S
        - kõik töötajad on kohustatud järgima rangeid labori ohutusreegleid.
        - kõik töötajad on kohustatud rangeid labori ohutusreegleid järgima.
      not: järgima > järgida / järgivad / järgimine @fixed-pair(kohustatud,-ma)
    rights-and-duties.3:
      say: S leping=contract | V sätestab=stipulate@formal-duty-with(sätestama) , | L2 et=that-clause | S2 [ me=we ] | V2 peame=must | O2 iga=every arve=invoice | V2b tasuma=pay:tasuma | T2 kolmekümne=thirty päeva=day jooksul=within .
      clauses: 2=O
      also: S V , L2 (S2 V2 (O2 V2b T2) / O2 V2 S2 (V2b T2))
    rights-and-duties.4:
      say: M ainsa=sole pärijana=beneficiary+as | V on=be>have | E teil=you:teie+ADESSIVE | S õigus=right-entitlement@formal-right-with(on_õigus) | O2 pärand=inheritance | V2@infinitive-last vastu_võtta=accept | L3 või=or | O3 sellest=it+ELATIVE | V3@infinitive-last loobuda=refuse:loobuma .
      clauses: 2=in-S 3=beside-2
      also: (M V E / E (V M)) S (O2 V2) L3 (O3 V3)
      not: loobuda > loobuma @form-of-word(loobuma,loobuda) / loobute / loobumine @verb-form-after(õigus,INFINITIVE)
    rights-and-duties.5:
      say: E igal=every osalejal=participant+ADESSIVE | V on=be>have | S õigus=right-entitlement@formal-right-with(on_õigus) anonüümsusele=anonymity+to , | O2 mida=RELATIVE | S2 teadlased=researcher+PLURAL | V2 on=be>have | C2@complement-after-verb kohustatud=obliged>duty@formal-duty-with(on_kohustatud) | V2b kaitsma=protect .
      clauses: 2=in-S
      also: E V S , O2 (V2 S2 C2 V2b / V2 C2 V2b S2)
    remote-condition.1:
      say: L2 kui=if | S2 üks=one>any pooltest=party-contract+PLURAL | V2 peaks=should@remote-condition-with(peaks) | O2 [ oma=own>its ] lepingulised=contractual kohustused=obligation+PLURAL | V2b täitmata=fulfill+without | V2c jätma=leave-in-state>fail-to , | V lõpeb=end-verb | S leping=agreement | T viivitamata=immediately:viivitamata .
      also:
        - L2 S2 V2 (O2 V2b V2c / V2c (O2 V2b) / O2 V2c V2b) , V S T / S V T , L2 S2 V2 (O2 V2b V2c / V2c (O2 V2b))
        - V2 S2 (O2 V2b V2c / V2c (O2 V2b)) , V S T ~L2
      not: jätma > jätta / jätmas / jätnud @fixed-pair(peaks,-ma)
    remote-condition.2:
      say: L2 [ juhul=case:juht@remote-condition-with(juhul_kui) ] kui=if | S2 te=you:teie+POLITE | O2 laenu=loan | T2 tähtajaks=on-time:tähtajaks | V2b tagasi=repay+PART | V2@verb-last-after(kui) ei=not maksa=repay , | V lisandub=accrue | S täiendav=additional intress=interest-money .
      also: L2 S2 (V2 (O2 T2 V2b) / (O2 T2) V2b V2) , V S / S V , L2 S2 (V2 (O2 T2 V2b) / (O2 T2) V2b V2)
    remote-condition.3:
      say: M ebatõenäolise=unlikely vaidluse=dispute+GENITIVE korral=case:korral@remote-condition-with(korral) | V on=be>mediate | C vahendajaks=intermediary+TRANSLATIVE>mediate | S@new-subject-last sõltumatu=independent ekspert=expert .
      also: M V S C / S V (M C) / C V M S
      not: vaidluse korral > korral vaidluse @word-after-noun(korral) / vaidlus korral / vaidlust korral @postposition-takes-case(korral,GENITIVE)
    remote-condition.4:
      say: L2 kui=if | M2 maali=painting+GENITIVE ehtsuses=authenticity+in | V2 peaks=should@remote-condition-with(peaks) | V2b tekkima=arise | S2@new-subject-last kahtlusi=doubt-noun+PLURAL , | V tagastame=refund-verb | S [ me=we ] | O kogu=whole ostuhinna=price:ostuhind .
      also:
        - L2 (M2 V2 (V2b S2) / V2 V2b S2 M2) , V S O / S V O , L2 (M2 V2 (V2b S2) / V2 V2b S2 M2)
        - V2 M2 (V2b S2) , V S O ~L2
      not: tekkima > tekkida / tekkimas / tekkinud @fixed-pair(peaks,-ma)
    remote-condition.5:
      say: L2 kui=if | S2 ostjad=buyer+PLURAL | V2 peaksid=should@remote-condition-with(peaksid) | O2 tehingust=sale:tehing+from | V2b taganema=withdraw , | V kaotaksid=lose+CONDITIONAL>forfeit | S nad=they | M pöördumatult=irrevocably | O [ oma=own>their ] tagatisraha=deposit .
      also:
        - L2 S2 V2 (O2 V2b) , V S (M O) / S2 V (M O) , L2 S V2 (O2 V2b)
        - V2 S2 O2 V2b , V S (M O) ~L2
    story.1:
      say: T enne=before kassi=cat+GENITIVE Mia=mia+GENITIVE hoolde=with:hoolde jätmist=leave-behind+VERBAL_NOUN | V ulatas=hand-verb+PAST | S härra_Silva=mr-silva | R talle=she+to | O üksikasjaliku=detailed lepingu=contract .
    story.2:
      say: E kassil=cat+ADESSIVE | V on=be | S õigus=right-entitlement>entitled diivanile=sofa+to | L2 ja=and | S2 teie=you:teie+POLITE | V2 olete=be | C2 kohustatud=obliged | T2 kell=oclock viis=five | O2 hommikusööki=breakfast | V2b serveerima=serve .
      clauses: 2=main
    story.3:
      say: L2 kui=if | S2 te=you:teie+POLITE | V2 ei=not>fail-to peaks=should | V2b ärkama=wake-up , | V väljendab=express | S kass=cat | O oma=own>its rahulolematust=grievance | T viivituseta=delay+without .
    story.4:
      say: S Mia=mia | V kuuletus=obey+PAST | M hoolsalt=diligently | L2 ega=nor>and+not | V2 hilinenud=late:hilinema+PAST | T2 kogu=whole nädala=week jooksul=during:jooksul | T2b kordagi=once:kordagi>never .
      clauses: 2=main
    story.5:
      say: L2 kui=when-link | S2 härra_Silva=mr-silva | V2 tagasi_tuli=return+PAST , | V anusid=beg+PAST | S Mia=mia+GENITIVE>her hämmastunud=astonished kliendid=client+PLURAL , | L3 et=that-clause | S3 ta=he | O3 lepingut=contract | V3@verb-last-after(et) pikendaks=prolong+CONDITIONAL .
      clauses: 3=O
  questions:
    - Mida leping Mialt nõudis? | Kell viis hommikusööki serveerida. | Aeda kasta. | Igal õhtul helistada.
    - Miks kliendid tahtsid, et leping jätkuks? | Mia oli lõpuks täpne. | Mia oli hindu alandanud. | Neile meeldis kassiga mängida.

research:
  title: Teadustöö
  patterns:
    to-what-extent:
      name: Mil määral miski kehtib
      shape:
        - S V , mil määral V S O
        - S on C niivõrd , kuivõrd …
      notes: extent-with(mil_määral) extent-with(niivõrd_…_kuivõrd)
    denying-an-inference:
      name: Ennatliku järelduse tagasilükkamine
      shape:
        - see , et … , ei tähenda , et …
        - sellest ei järeldu , et …
      notes: deny-inference-with(ei_tähenda) deny-inference-with(ei_järeldu)
  sentences:
    to-what-extent.1:
      say: S uuring=study-noun | V vaatleb=examine:vaatlema , | M2 mil=which:mis määral=extent@extent-with(mil_määral) | V2 mõjutab=affect | S2 unepuudus=sleep-noun+lack-noun | O2 kognitiivseid=cognitive võimeid=ability+PLURAL .
      clauses: 2=O
      also: S V , M2 (S2 (V2 O2) / V2 O2 S2)
      not: mil määral > mil määr / mil määrale / mida määral @fixed-expression(mil_määral)
    to-what-extent.2:
      say: S me=we | V ei=not tea=know | T veel=yet , | M2 mil=which:mis määral=extent@extent-with(mil_määral) | V2 takistab=hinder | S2 müra=noise | O2 vaalade=whale+PLURAL+GENITIVE [ omavahelist=between:omavaheline ] suhtlust=communication .
      clauses: 2=O
      also: (S (V T) / T (V S)) , M2 (V2 S2 O2 / S2 (V2 O2))
    to-what-extent.3:
      say: S hüpotees=hypothesis | V on=be | C kasulik=useful | M ainult=only niivõrd=extent:niivõrd@extent-with(niivõrd_…_kuivõrd) , | L2 kuivõrd=as:kuivõrd>that-clause | O2 seda=it | V2 saab=can | V2b kontrollida=test-verb .
      also: S V (C M) , L2 O2 (V2 V2b)
      not: kuivõrd > kuidas / kuigi / sest @fixed-pair(niivõrd,kuivõrd)
    to-what-extent.4:
      say: S [ ma=i ] | V olin=PAST_PERFECT alahinnanud=underestimate , | M2 mil=which:mis määral=degree@extent-with(mil_määral) | V2 võivad=can:võima | S2 mu=my [ enda=own:enda ] eelarvamused=preconception+PLURAL | O2 tulemusi=result+PLURAL | V2b moonutada=skew .
      clauses: 2=O
      also: S V , M2 ((V2 S2) (O2 V2b) / S2 O2 V2b V2)
    to-what-extent.5:
      say: M mil=which:mis määral=extent@extent-with(mil_määral) | V sõltub=depend | S teie=your:teie prognooside=forecast:prognoos+PLURAL täpsus=accuracy | O kohalikest=local meteoroloogilistest=meteorological andmetest=data+ELATIVE ?
      also:
        - M S (V O)
        - M V O S
      not: mil määral > mil määr / mil määrale / kes määral @fixed-expression(mil_määral)
    denying-an-inference.1:
      say: S korrelatsioon=correlation kahe=two asja=thing vahel=between | V ei=not tähenda=mean@deny-inference-with(ei_tähenda) , | L2 et=that-clause | S2 üks=one | V2 põhjustab=cause | O2 teist=other .
      clauses: 2=O
      also:
        - S V , L2 S2 O2 V2
        - kahe asja korrelatsioon ei tähenda, et üks põhjustab teist.
        - kahe asja korrelatsioon ei tähenda, et üks teist põhjustab.
      not: ei tähenda > ei tähendab / ei tähendama @plain-verb-with(ei) / mitte tähendab @negation-with(ei)
    denying-an-inference.2:
      say: S [ ainuüksi=only:ainuüksi ] see=that , | L2 et=that-clause>because | S2 väljapaistev=eminent professor=professor | O2 teooriat=theory | V2@verb-last-after(et) toetab=support , | V ei=not tähenda=mean@deny-inference-with(ei_tähenda) | T [ veel=yet ] , | L3 et=that-clause | S3 see=it | V3 on=be | C3 õige=correct .
      clauses: 2=in-S 3=O
      also:
        - S , L2 (S2 (O2 V2) / O2 V2 S2) , V T , L3 S3 (V3 C3)
        - S , L2 S2 (O2 V2) , T V , L3 S3 (V3 C3)
    denying-an-inference.3:
      say: S muutus=change-noun | V on=be | C peaaegu=almost märkamatu=imperceptible , | L2 kuid=but:kuid | M2 sellest=it+ELATIVE | V2 ei=not järeldu=follow-logically@deny-inference-with(ei_järeldu) , | L3 et=that-clause | S3 [ me=we ] | V3 võime=can:võima | O3 seda=it | V3b eirata=ignore .
      clauses: 2=main 3=S2
      also: S V C , L2 M2 V2 , L3 S3 (V3 (O3 V3b) / O3 (V3 V3b))
      not: sellest > selle / sellel / sellele @verb-takes-case(järelduma,ELATIVE)
    denying-an-inference.4:
      say: S nende=this+PLURAL muinasesemete=artifact+PLURAL+GENITIVE leidmine=find+VERBAL_NOUN siit=here:siit | V ei=not tõesta=prove@deny-inference-with(ei_tõesta) , | L2 et=that-clause | O2 need=they:need | P2 siin=here | V2@verb-last-after(et) valmistati=make:valmistama+IMPERSONAL+PAST .
      clauses: 2=O
      also:
        - S V , L2 O2 V2 P2
        - nende muinasesemete siit leidmine ei tõesta, et need siin valmistati.
        - nende muinasesemete siit leidmine ei tõesta, et need valmistati siin.
    denying-an-inference.5:
      say: M nii=so-degree>such nappidest=meager tõenditest=evidence+from | V ei=not saa=can@deny-inference-with(ei_saa_järeldada) | Vb järeldada=conclude , | L2 et=that-clause | S2 see=this lisaaine=food-additive | V2 on=be | C2 kahjutu=harmless .
      clauses: 2=O
      also: (M V Vb / V (M Vb)) , L2 S2 (V2 C2)
      not: järeldada > järeldama @form-of-word(järeldama,järeldada) / järeldab / järeldatud @verb-form-after(saama,INFINITIVE)
    story.1:
      say: S Niina=nina | V mõõtis=measure+PAST , | M2 mil=which:mis määral=extent | V2 mõjutab=influence-verb | S2 värv=color | O2 mesilaste=bee+PLURAL+GENITIVE käitumist=behavior .
      clauses: 2=O
    story.2:
      say: S tema=her tulemused=result+PLURAL | V tundusid=seem+PAST | C ühemõttelised=unequivocal , | L2 sest=because | S2 peaaegu=almost iga=every mesilane=bee | V2 lendas=fly+PAST | P2 sinistele=blue lilledele=flower+PLURAL+to Sara=sara+GENITIVE tara=fence kõrval=next-to .
    story.3:
      say: S see=that>fact , | L2 et=that-clause | S2 nad=they | P2 sinna=there:sinna | V2@verb-last-after(et) kogunevad=gather , | V ei=not tõesta=prove , | L3 et=that-clause | S3 nad=they | V3 eelistavad=prefer | O3 sinist=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V@verb-before-clause selgus=turn-out+PAST , | L2 et=that-clause | S2 Sara=sara+GENITIVE väike=small tütar=daughter | V2 oli=PAST_PERFECT | R2 mesilastele=bee+PLURAL+to | M2 salamisi=surreptitiously | O2 suhkruvett=sugar+water | V2b pakkunud=offer>serve .
      clauses: 2=S
    story.5:
      say: S Niina=nina | V vaatas=revise+PAST | O oma=own>her metoodika=methodology | Vb üle=revise+PART | L2 ja=and | V2 tänas=thank+PAST | P2 avaldatud=publish+PARTICIPLE artiklis=article+in | O2 oma=own>her noorimat=young+SUPERLATIVE kolleegi=colleague .
      clauses: 2=main
  questions:
    - Miks mesilased tara äärde kogunesid? | Laps andis neile suhkruvett. | Nad eelistasid siniseid lilli. | Seal polnud tuult.
    - Keda Niina oma artiklis tänas? | Sara tütart. | Oma professorit. | Härra Silvat.

diplomacy:
  title: Diplomaatia
  patterns:
    softened-disagreement:
      name: Leebe vastuvaidlemine
      shape:
        - kas S ei V+ks … ?
        - võib-olla ma eksin , kuid …
      notes: soften-with(kas_…_ei_…-ks) soften-with(võib-olla)
    tactful-refusal:
      name: Taktitundeline keeldumine
      shape:
        - ma V+ksin meeleldi O , kuid kahjuks …
        - kuigi S V O , pean kahjuks Vb+ma
      notes: tactful-refusal-with(kahjuks) although-with(kuigi)
  sentences:
    softened-disagreement.1:
      say: X kogu_lugupidamise_juures=with-all-due-respect , | Xb kas=QUESTION>whether | S see=this taktika=tactic | V ei=not või=may@soften-with(kas_…_ei_või) | Vb osutuda=turn-out:osutuma>be | Xc [ hoopis=rather:hoopis ] | C mõnevõrra=somewhat kahjulikuks=counterproductive ?
      also:
        - X , Xb S (V Xc (C Vb) / Xc C Vb V)
        - X , Xb (V S (Xc (C Vb) / Vb Xc C) / S Xc V (C Vb))
    softened-disagreement.2:
      say: S [ ma=i ] | V mõistan=understand:mõistma | O su=your meelehärmi=frustration , | L2 kuid=but:kuid | S2 [ ma=i ] | V2 ei=not ole=be | C2 kindel=certain@soften-with(ma_ei_ole_kindel) , | L3 et=that-clause | S3 ta=he | V3 tegutses=act+PAST | M3 pahatahtlikkusest=malice+because-of .
      clauses: 2=main 3=O2
      also: S V O , L2 S2 V2 C2 , L3 S3 M3 V3
      not: ei ole > ei olen / ei on @plain-verb-with(ei) / mitte olen @negation-with(ei)
    softened-disagreement.3:
      say: E sul=you+ADESSIVE | V võib=may | X vabalt=quite-possibly | S õigus=right-person | Vb olla=be , | L2 aga=but | X2 kas=QUESTION | S2 leplikum=conciliatory+COMPARATIVE toon=tone | V2 ei=not aitaks=help+CONDITIONAL@soften-with(kas_…_ei_aitaks) | O2 meid=we | M2 rohkem=more ?
      clauses: 2=main
      also:
        - E V X (S Vb) , L2 X2 (S2 (V2 O2 M2 / O2 M2 V2) / O2 V2 (M2 S2))
        - E V X (S Vb) , L2 X2 V2 (S2 O2) M2
      not: sul > sa / sind / sulle @experiencer-case(ADESSIVE)
    softened-disagreement.4:
      say: S [ me=we ] | V näeme=see | O asja=matter | M veidi=slightly@soften-with(veidi) teisiti=differently , | L2 kuna=because:kuna | S2 kasumlikkus=profitability | V2 ei=not ole=be | C2 meie=our ainus=sole mure=concern .
      also: L2 S2 V2 C2 , V S O M / S V O M , L2 C2 V2 S2
    softened-disagreement.5:
      say: X võib-olla=perhaps@soften-with(võib-olla) | S [ ma=i ] | V eksin=mistaken:eksima , | L2 kuid=but:kuid | S2 need=this+PLURAL arvud=figure-number+PLURAL | V2 ei=not näi=seem:näima | O2 teie=your:teie väidet=claim-noun | V2b kinnitavat=substantiate .
      clauses: 2=main
      also: (X (S V) / S X V) , L2 S2 V2 (O2 V2b)
      not: kinnitavat > kinnitavad / kinnitama / kinnitada @fixed-pair(näima,-vat)
    tactful-refusal.1:
      say: L2 kuigi=although | S2 [ ma=i ] | V2 hindan=appreciate | M2 [ väga=very ] | O2 teie=your:teie heldet=generous pakkumist=proposition , | V pean=must+i | X kahjuks=unfortunately>regret@tactful-refusal-with(kahjuks) | Vb ära_ütlema=decline .
      also:
        - L2 S2 (V2 (M2 O2) / M2 V2 O2 / O2 M2 V2) , V X Vb / L2 V2 (M2 O2) , V S2 X Vb / (S2 V X / X V S2) Vb , L2 V2 (M2 O2) / (V X) Vb , L2 S2 V2 (M2 O2)
        - L2 S2 V2 (M2 O2) , X V Vb
      not: kahjuks > kahju / kahjulik / kahjuga @tactful-refusal-with(kahjuks)
    tactful-refusal.2:
      say: X kahjuks=unfortunately>regret@tactful-refusal-with(kahjuks) | V@verb-second ei=not ole=be | E meil=we+ADESSIVE | C võimalik=possible>able | O teie=your:teie festivali=festival | T tänavu=this+year | Vb rahaliselt_toetada=subsidize .
      also: (X V E / E V X) (C (O T Vb) / T C (O Vb) / (T O) C Vb) / T V E X C (O Vb)
      not: meil > me / meid / meist @experiencer-case(ADESSIVE)
    tactful-refusal.3:
      say: S teie=your:teie usaldus=trust-noun | V liigutab=touched:liigutama | O mind=i , | L2 kuid=but:kuid | S2 [ ma=i ] | V2 eelistaksin=prefer+CONDITIONAL@tactful-refusal-with(eelistaksin_mitte) | C2 vahendajaks=intermediary+as | X2@negation-before-denied mitte=not:mitte | V2b hakata=become:hakkama>act .
      clauses: 2=main
      also: (S V O / O V S) , L2 (S2 V2 (C2 X2 V2b / X2 (C2 V2b)) / C2 V2 S2 X2 V2b)
      not: mitte > ei / ära / pole @negation-with(mitte)
    tactful-refusal.4:
      say: S [ ma=i ] | V toimetaksin=edit+CONDITIONAL | O antoloogiat=anthology | M meeleldi=gladly , | L2 kuid=but:kuid | X2 kahjuks=unfortunately@tactful-refusal-with(kahjuks) | V2 on=be | S2 mu=my graafik=schedule | C2 täis=full .
      clauses: 2=main
      also: (S V (O M) / S M V O / M V S O) , L2 (X2 V2 S2 / S2 V2 X2) C2
    tactful-refusal.5:
      say: L2 kuigi=although | S2 me=we | V2 ei=not ole=be | C2 edasise=future-adj:edasine koostöö=collaboration vastu=against>averse , | V ei=not saa=can | S me=we | X kahjuks=unfortunately@tactful-refusal-with(kahjuks) | O nende=this+PLURAL tingimustega=terms+with | Vb nõustuda=agree-consent>accept .
      also:
        - L2 S2 (V2 C2) , V S (X (O Vb) / O X Vb) / (S V X / X V S) (O Vb) , L2 S2 (V2 C2)
        - L2 S2 (V2 C2) , (S (V X) / X V S) (O Vb)
    story.1:
      say: S Omar=omar , | S2 kes=RELATIVE | V2 pidas=consider-regard+PAST | O2 end=self | C2 kitarrivirtuoosiks=guitar+virtuoso , | V pakkus=offer+PAST | O end=self>offer | T igal=every õhtul=evening | P Tomi=tom+GENITIVE restorani=restaurant+to | Vb mängima=play-music .
      clauses: 2=in-S
    story.2:
      say: L2 kuigi=although | S2 ma=i | V2 hindan=value-verb | O2 su=your pakkumist=offer-noun , | V ei=not saaks=can+CONDITIONAL | S ma=i | O su=your peret=family | M sinu=your seltskonnast=companionship+from | Vb ilma_jätta=deprive .
    story.3:
      say: S see=that | V on=be | M sinust=you+from | C tähelepanelik=thoughtful , | L2 aga=but | X2 ehk=perhaps:ehk | V2 hindad=overestimate | S2 sa=you | O2 meie=our ohvrit=sacrifice | M2 veidi=slightly | V2b üle=overestimate+PART .
      clauses: 2=main
    story.4:
      say: T lõpuks=finally | V tunnistas=confess+PAST | S Tom=tom , | L2 et=that-clause | S2 Omari=omar+GENITIVE kurvameelsed=melancholy laulud=song+PLURAL | V2 olid=PAST_PERFECT | T2 kord=once:kord | O2 kaks=two klienti=customer | V2b nutma=cry ajanud=CAUSATIVE .
      clauses: 2=O
    story.5:
      say: T nüüd=now | V mängib=play-music | S Omar=omar | Tb ainult=only sulgemisajal=closing-time+at | L2 ja=and | S2 külalised=guest+PLURAL | V2 lähevad=disperse | T2 mõne=a-few minutiga=minute+within | V2b laiali=disperse+PART .
      clauses: 2=main
  questions:
    - Miks Tom alguses keeldus? | Omari laulud olid kliendid nutma ajanud. | Omar tahtis liiga palju raha. | Restoran oli liiga väike.
    - Millal Omar nüüd mängib? | Sulgemisajal. | Lõuna ajal. | Ainult sünnipäevadel.

literature:
  title: Kirjandus
  patterns:
    setting-a-scene:
      name: Tegevuspaiga kirjeldamine
      shape:
        - P V S
        - S V P ja S V P
      notes: place-first verb-before-new-subject new-subject-last
    foreshadowing:
      name: Tulevasele vihjamine
      shape:
        - S pidi Vb+ma …
        - S ei aimanudki , et …
      notes: foreshadow-with(pidi) foreshadow-with(ei_aimanudki)
  sentences:
    setting-a-scene.1:
      say: S järv=lake | V sillerdas=shimmer+PAST | P kuuvalguses=moonlight+in | L2 ja=and | P2 üle=across>through oru=valley | V2 kajas=echo-verb+PAST | S2@new-subject-last kauge=distant kellahelin=bell:kellahelin .
      clauses: 2=main
      also: (S V P / P V S) L2 (P2 V2 S2 / S2 V2 P2)
      not: oru > org / orgu / orus @preposition-takes-case(üle,GENITIVE)
    setting-a-scene.2:
      say: P viljapuuaia=orchard+GENITIVE lõpus=end+at | V@verb-before-new-subject seisis=stand+PAST | S@new-subject-last logiseva=rickety puutrepiga=wooden+staircase+with karmi_ilmega=austere maja=house .
      also:
        - S V P
        - viljapuuaia lõpus seisis karmi ilmega maja logiseva puutrepiga.
        - viljapuuaia lõpus seisis karmi ilmega logiseva puutrepiga maja.
        - karmi ilmega logiseva puutrepiga maja seisis viljapuuaia lõpus.
    setting-a-scene.3:
      say: P väljas=outside-adv | V puhus=blow+PAST | S@new-subject-last tormituul=gale , | P2 sees=inside-adv | L2@particle-second(aga) aga=whereas:aga>while | V2 kössitasid=huddle+PAST | S2 rändurid=traveler+PLURAL | P2b väreleva=flicker:värelema+PARTICIPLE küünla=candle ümber=around .
      clauses: 2=main
      also:
        - (P V S / S V P) , (L2 P2 V2 S2 / P2 V2 (L2 S2) / P2 L2 V2 S2 / (S2 L2) V2 P2) P2b
        - väljas puhus tormituul, sees aga kössitasid rändurid ümber väreleva küünla.
        - väljas puhus tormituul, aga sees kössitasid rändurid ümber väreleva küünla.
      not: küünla > küünal / küünalt / küünlal @postposition-takes-case(ümber,GENITIVE)
    setting-a-scene.4:
      say: P kõrgel=high-adv>high magava=sleep+PARTICIPLE linna=town kohal=over | V@verb-before-new-subject istus=perch+PAST | Pb kaunistatud=ornate raudrõdul=iron+balcony+on | S@new-subject-last üksik=solitary öökull=owl .
      also: P V S Pb / S V (P Pb) / (P Pb) V S
    setting-a-scene.5:
      say: S tõusuvesi=tide | V taandus=ebb+PAST | L2 ja=and | S2 tühi=empty sadam=harbor | V2 lõhnas=smell+PAST | M2 soola=salt järele=of:järele@verb-takes-preposition(lõhnama,järele) .
      clauses: 2=main
      also: S2 V2 M2 L2 S V
      not: soola järele > järele soola @word-after-noun(järele) / sool järele @postposition-takes-case(järele,GENITIVE) / soola kohta @verb-takes-preposition(lõhnama,järele)
    foreshadowing.1:
      say: S ta=she | V ei=not aimanudki=suspect:aimama+PAST+even>know@foreshadow-with(ei_aimanudki) , | L2 et=that-clause | S2 see=this tühiasi=trifle | V2 muudab=change@reported-tense-stays | O2 tema=her elu=life+GENITIVE kulgu=course-direction .
      clauses: 2=O
      also: (S V) , L2 S2 (V2 O2)
      not: aimanudki > aimaski / aimabki / aimatagi @past-negation-with(ei_aimanud)
    foreshadowing.2:
      say: T aastaid=year+PLURAL hiljem=later | V pidi=must+PAST@foreshadow-with(pidi) | S ta=he | Vb meenutama=remember:meenutama | O naise=woman+GENITIVE>her mõistatuslikku=inscrutable naeratust=smile-noun | L2 ja=and | T2 lõpuks=finally | O2 selle=its tähendust=meaning | V2@verb-after-object mõistma=understand:mõistma .
      clauses: 2=main
      also: (T V S / S V T) (Vb O) L2 (T2 O2 V2)
      not: meenutama > meenutada / meenutas / meenutanud @fixed-pair(pidi,-ma)
    foreshadowing.3:
      say: S keegi=anyone>nobody meist=we+among | V ei=not aimanud=suspect:aimama+PAST@foreshadow-with(ei_aimanud) | T tollal=at-that-time , | L2 et=that-clause | S2 tasane=gentle:tasane vihm=rain | V2 kuulutas=herald+PAST | O2 sajandi=century+GENITIVE üleujutust=flood .
      clauses: 2=O
      also:
        - (T (V S) / S T V) , L2 S2 V2 O2
        - meist ei aimanud tollal keegi, et tasane vihm kuulutas sajandi üleujutust.
        - tollal ei aimanud meist keegi, et tasane vihm kuulutas sajandi üleujutust.
        - meist keegi ei aimanud tollal, et tasane vihm kuulutas sajandi üleujutust.
    foreshadowing.4:
      say: S see=it | V pidi=must+PAST@foreshadow-with(pidi) | Vb jääma=remain>be | C nende=their viimaseks=last ühiseks=together:ühine suveks=summer+TRANSLATIVE | T enne=before peredevahelist=family+between lõhet=rift .
      also:
        - S V C Vb T / S V T Vb C / T V S Vb C
        - see jäi nende viimaseks ühiseks suveks enne peredevahelist lõhet.
      not: jääma > jääda / jäi / jäänud @fixed-pair(pidi,-ma)
    foreshadowing.5:
      say: S aeg=time | V pidi=must+PAST@foreshadow-with(pidi) | R@pronoun-early mulle=i+to | T lõpuks=eventually | Vb õiguse_andma=vindicate , | L2 kuid=but:kuid | T2 tol=that:too õhtul=evening | V2 võeti=receive:vastu_võtma+IMPERSONAL+PAST | O2 mu=my hoiatus=warning | V2b vastu=receive:vastu_võtma+PART | M2 pilkega=derision+with .
      clauses: 2=main
      also: (S V (R T) / T V S R) Vb , L2 (T2 V2 O2 / O2 V2 T2) (V2b M2)
    story.1:
      say: P jõe=river kohal=over | V lasus=lie:lasuma+PAST | S udu=fog | L2 ja=and | S2 üks=one nukker=forlorn kuju=figure-person | V2 istus=sit+PAST | O3 viimast=last bussi=bus | V3@verb-after-object oodates=wait+CONVERB .
      clauses: 2=main 3=under-2
    story.2:
      say: S see=it | V oli=be+PAST | C Leo=leo , | S2 kes=RELATIVE | V2 juurdles=brood+PAST | O2 romaani=novel üle=about:üle , | O3 mille=RELATIVE | V3 oli=PAST_PERFECT tagasi_lükanud=reject | T3 juba=already | S3@new-subject-last üheksa=nine kirjastust=publisher .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S ta=he | V jättis=leave-behind+PAST | O käsikirja=manuscript | P pingile=bench+on , | V2@infinitive-first aimamata=suspect:aimama+without>not+know , | L3 et=that-clause | S3 see=it | V3 tuleb=return | T3 nädala=week jooksul=within | V3b tagasi=return+PART .
      clauses: 3=O2
    story.4:
      say: S bussijuht=bus+driver | V leidis=find+PAST | O selle=it , | V2 luges=read+PAST | T2 ühe_ööga=overnight | V2b läbi=read+PART | L3 ja=and | V3 andis=give+PAST>hand-verb | R3 oma=own>his toimetajast=editor tütrele=daughter+to .
      clauses: 2=main 3=main
    story.5:
      say: S käsikiri=manuscript>it | V tuli=return+PAST | Vb tagasi=return+PART | M koos=with lepingu=contract ja=and bussijuhi=bus+driver sedeliga=note+with , | P2 milles=RELATIVE+in | V2 nõuti=demand+IMPERSONAL+PAST | O2 järge=sequel .
      clauses: 2=in-M
  questions:
    - Kuhu Leo oma käsikirja jättis? | Pingile. | Bussi. | Raamatukokku.
    - Kes oli toimetaja? | Bussijuhi tütar. | Bussijuhi naine. | Mia sõbranna.

layers:
  title: Kihid
  patterns:
    nested-clauses:
      name: Üks mõte teise sees
      shape: S V , et S , kes V … , V …
      notes: nested-clauses relative-after-noun
    the-aside:
      name: Vahemärkuse lisamine
      shape:
        - S , nagu S V , V C
        - S V , tuleb tunnistada , M
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S [ ma=i ] | V kahtlustan=suspect , | L2 et=that-clause | S2 mees=man , | S3 kes=RELATIVE@nested-clauses | R3 meile=we+to | O3 selle=this antiikse=antique kella=clock | V3@verb-last-after(kes) müüs=sell+PAST , | V2 mõtles=fabricate+PAST | O2 kogu=whole [ selle=its ] päritoluloo=origin+story | V2b välja=fabricate+PART .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , S3 ((R3 O3) V3 / V3 (R3 O3)) , V2 (O2 V2b)
        - S V , L2 S2 , S3 ((R3 O3) V3 / V3 (R3 O3)) , O2 V2b V2
      not: kes > mis @animate-or-thing(kes,mis) / keda / kelle @relative-word-form
    nested-clauses.2:
      say: S kuraator=curator | V tunnistas=admit+PAST , | L2 et=that-clause | S2 vaas=vase , | O3 mille=RELATIVE@nested-clauses | S3 muuseum=museum | V3 oli=PAST_PERFECT | V3b ostnud=buy , | V2 on=be | C2 koopia=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , O3 S3 V3b V3 , V2 C2
        - kuraator tunnistas, et vaas, mille muuseum on ostnud, oli koopia.
      not: mille > kelle @animate-or-thing(kes,mis) / millel / millest @relative-word-form
    nested-clauses.3:
      say: X [ kas=QUESTION ] | S [ sa=you ] | V tead=know , | L2 kas=whether | S2 juhid=driver:juht+PLURAL , | S3 kelle=whose-link@nested-clauses veoautod=truck+PLURAL | T3 eile=yesterday | V3b kokku=collide+PART | V3@verb-last-after(kelle) põrkasid=collide+PAST , | V2 on=be | T2 ikka_veel=still | P2 haiglas=hospital+in ?
      clauses: 2=O 3=in-S2
      also: (X S V / V S) , L2 S2 , S3 (T3 V3b V3 / V3 (T3 V3b)) , (V2 T2 P2 / T2 P2 V2)
      not: kelle > kes / keda / kellel @whose-with(kelle)
    nested-clauses.4:
      say: E mul=i+ADESSIVE | V on=be | S hea_meel=glad:hea_meel , | L2 et=that-clause | S2 peatükk=chapter , | O3 mida=RELATIVE@nested-clauses | S3 [ mu=my ] toimetaja=editor | C3 üleliigseks=superfluous | V3@verb-last-after(mida) pidas=consider-regard+PAST , | V2 sai=become+PAST | C2 lugejate=reader+PLURAL+GENITIVE lemmikuks=favorite .
      clauses: 3=in-S2
      also: E V S , L2 S2 , O3 S3 V3 C3 , V2 C2
    nested-clauses.5:
      say: S arstid=doctor+PLURAL | V hoiatavad=warn , | L2 et=that-clause | S2 inimesed=people , | S3 kes=RELATIVE@nested-clauses | V3 magavad=sleep | M3 liiga=too vähe=little-amount , | V2 on=be | M2 nakkustele=infection+PLURAL+to | C2 vastuvõtlikumad=prone+COMPARATIVE .
      clauses: 2=O 3=in-S2
      also: S V , L2 (S2 , S3 (V3 M3) , V2 (M2 C2) / M2 (V2 C2) S2 , S3 (V3 M3))
    the-aside.1:
      say: O@topic-first otsus=decision | V tehti=make+IMPERSONAL+PAST , | X@aside-after-phrase peab=must ütlema=say , | M liiga=too kiiresti=quickly ja=and [ ilma=without ] igasuguse=any:igasugune aruteluta=consultation+without .
      also: O , X , V M / X , O V M / O V M , X
      not: ütlema > öelda / ütleb / öeldud @fixed-pair(pidama,-ma)
    the-aside.2:
      say: S [ mu=my ] vanem_vend=older-brother , | S2 kes=RELATIVE | X2@aside-after-phrase muide=incidentally@extra-information | V2 jälestab=abhor | O2 pikki=long kõnesid=speech+PLURAL , | V rääkis=speak+PAST | T peaaegu=almost kaks=two tundi=hour .
      clauses: 2=in-S
      also: S , S2 (X2 V2 O2) , V T
      not: kes > mis @animate-or-thing(kes,mis) / keda / kelle @relative-word-form
    the-aside.3:
      say: S mägitee=mountain+road , | L2 nagu=as:nagu@extra-information | S2 [ te=you:teie+POLITE ] | X2@adverb-before-verb tõenäoliselt=probably | V2 mäletate=remember , | V@verb-after-subject on=be | T talvel=winter+in | C kurikuulsalt=notoriously salakaval=treacherous .
      also: S , L2 S2 X2 V2 , V C T / L2 S2 X2 V2 , V (S (T C) / T S C) / S V , L2 S2 X2 V2 , (T C) / (S V T / T V S) C , L2 S2 X2 V2 / S V T , L2 S2 X2 V2 , C
      not: nagu > kuidas / et / kas @word-needed(nagu)
    the-aside.4:
      say: S tema=her sarnasus=resemblance [ oma=own>her ] emaga=mother+with – | L2@linker-first [ ja=and ] | S2 ma=i | V2 ei=not liialda=exaggerate@extra-information – | V on=be | C lausa=really:lausa kõhedust_tekitav=uncanny .
      clauses: 2=main
      also: S V – L2 S2 V2 – C / S V C – L2 S2 V2
    the-aside.5:
      say: S meie=our meetod=method , | L2 kui=if@extra-information | O2 seda=it | X2 [ üldse=EMPHASIS ] | C2 meetodiks=method+TRANSLATIVE | V2b nimetada=call-name | V2@verb-last-after(kui) saab=can , | V@verb-after-subject oli=be+PAST | T alguses=at-first | C üsna=rather juhuslik=haphazard .
      also: S , L2 O2 (X2 (C2 (V2b V2) / V2 (C2 V2b)) / V2 X2 (C2 V2b)) , V (T C) / T V S , L2 O2 X2 (C2 (V2b V2) / V2 (C2 V2b)) , C
    story.1:
      say: S Leo=leo | V kartis=fear-verb+PAST , | L2 et=that-clause | S2 sõbrad=friend+PLURAL , | S3 kes=RELATIVE | V3 olid=PAST_PERFECT | O3 tema=his tegelasi=character-story+PLURAL | V3b inspireerinud=inspire , | V2 panevad=resent | O2 oma=own>their portreesid=portrait+PLURAL | V2b pahaks=resent+PART .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romaan=novel , | X@aside-after-phrase peab=must tunnistama=admit , | V kirjeldas=describe+PAST | M üksikasjalikult=in-detail | O kõiki=all nende=their veidrusi=idiosyncrasy+PLURAL .
    story.3:
      say: M Leo=leo+GENITIVE>his kohkumuseks=consternation+to | V palus=ask-request+PAST | S proua_Novak=ms-novak , | X@aside-after-phrase tema=his kõrgi=haughty kuninganna=queen+GENITIVE prototüüp=model-original , | O temaga=he+with kohtumist=meet+VERBAL_NOUN>see .
    story.4:
      say: S ma=i | V arvan=think , | L2 et=that-clause | S2 kuninganna=queen , | O3 keda=RELATIVE | S3 kõik=everyone | C3 keeruliseks=difficult:keeruline | V3@verb-last-after(keda) nimetavad=call-name , | V2 on=be | C2 teie=your:teie ainus=sole mõistlik=sensible tegelane=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T seejärel=then:seejärel | V ulatas=hand-verb+PAST | S ta=she | R Leole=leo+to>he | M ühegi=any:ükski etteheiteta=reproach+without | O neljakümne=forty õigekirjavea=spelling+mistake nimekirja=list .
  questions:
    - Mida proua Novak kuningannast arvas? | Et ta on mõistlik. | Et ta on julm. | Et ta on igav.
    - Mille ta Leole andis? | Vigade nimekirja. | Oma advokaadi kirja. | Raamatu, kuhu autogramm kirjutada.

near-misses:
  title: Üle noatera
  patterns:
    deciding-factor:
      name: Mis sai otsustavaks
      shape:
        - kui poleks olnud S , oleks S Vb+nud
        - ilma M+ta oleks S Vb+nud
      notes: were-it-not-with(kui_poleks) were-it-not-with(ilma) negation-case(PARTITIVE)
    on-the-verge:
      name: Mis on kohe juhtumas
      shape:
        - S on … äärel
        - S on Vb+mas
      notes: on-the-verge-with(äärel) on-the-verge-with(-mas)
      forms:
        - välja surema → väljasuremise äärel
        - süttima → on süttimas
  sentences:
    deciding-factor.1:
      say: M [ ilma=without@were-it-not-with(ilma) ] iga-aastase=annual toetuseta=subsidy+without | V oleks=be+CONDITIONAL | S teater=theater | T [ juba=already ] ammu=long-ago | Vb suletud=close+PARTICIPLE .
      also: S V (M T Vb / T Vb M)
      not: toetuseta > toetus / toetust / toetusega @preposition-takes-case(ilma,ABESSIVE)
    deciding-factor.2:
      say: L2 kui=if | V2@verb-before-new-subject poleks=not+be+CONDITIONAL@were-it-not-with(kui_poleks_olnud) [ olnud=be+PARTICIPLE ] | S2 teie=your:teie tarka=wise nõuannet=counsel+PARTITIVE , | V oleksin=be+CONDITIONAL | S [ ma=i ] | O selle=that lepingu=contract | Vb allkirjastanud=sign .
      also:
        - L2 (V2 S2) , V S (O Vb) / S V (O Vb) , L2 (V2 S2)
        - V2 S2 , V S (O Vb) ~L2
        - S V (O Vb) , V2 S2 ~L2
        - kui poleks teie tarka nõuannet olnud, oleksin ma selle lepingu allkirjastanud.
        - poleks teie tarka nõuannet olnud, oleksin ma selle lepingu allkirjastanud.
      not: tarka nõuannet > tark nõuanne / targa nõuande / targale nõuandele @negation-case(PARTITIVE)
    deciding-factor.3:
      say: L2 kui=if | V2@verb-before-new-subject poleks=not+be+CONDITIONAL@were-it-not-with(kui_poleks) | S2 igapäevast=daily tüütut=tedious>drudgery nõudepesu=dishes+wash , | V oleks=be+CONDITIONAL | S mu=my töö=job | C ideaalne=perfect .
      also:
        - L2 S2 V2 , V S C / S V C , L2 (V2 S2)
        - V2 S2 , V S C ~L2
        - kui poleks tüütut igapäevast nõudepesu, oleks mu töö ideaalne.
        - mu töö oleks ideaalne, kui poleks tüütut igapäevast nõudepesu.
        - kui tüütut igapäevast nõudepesu poleks, oleks mu töö ideaalne.
        - poleks tüütut igapäevast nõudepesu, oleks mu töö ideaalne.
    deciding-factor.4:
      say: M [ ilma=without@were-it-not-with(ilma) ] [ meie=our ] väravavahi=goalkeeper+GENITIVE märkimisväärse=remarkable väleduseta=agility+without | V oleksime=be+CONDITIONAL | S [ me=we ] | O finaali=final-match | Vb kaotanud=lose-game .
      also:
        - M V S Vb O / S V (M O Vb)
        - S V M O Vb / O V S M Vb
    deciding-factor.5:
      say: L2 kui=if | V2@verb-before-new-subject poleks=not+be+CONDITIONAL@were-it-not-with(kui_poleks) | S2 tema=his ujedust=timidity+PARTITIVE , | V teaksid=know+CONDITIONAL | S kõik=everyone | O tema=his muusikaandest=music+aptitude+about .
      also:
        - L2 (V2 S2) , V (S O) / (S V O / O V S) , L2 (V2 S2)
        - V2 S2 , V (S O) ~L2
      not: ujedust > ujedus / ujeduse / ujeduseks @negation-case(PARTITIVE)
    on-the-verge.1:
      say: S ettevõte=company | V oli=be+PAST | C kokkuvarisemise=collapse-noun+GENITIVE äärel=verge+on@on-the-verge-with(äärel) , | L2 kui=when-link | S2 [ üks=one ] heategija=philanthropist | O2 selle=its võlad=debt+PLURAL | V2@verb-last-after(kui) tasus=pay:tasuma+PAST .
      also: S V C , L2 (S2 V2 O2 / O2 V2 S2) / L2 S2 (O2 V2) , V S C
      not: kokkuvarisemise äärel > äärel kokkuvarisemise @word-after-noun(äärel) / kokkuvarisemine äärel / kokkuvarisemist äärel @postposition-takes-case(äärel,GENITIVE)
    on-the-verge.2:
      say: S need=this+PLURAL jõed=river+PLURAL | V kubisesid=teem+PAST | T kunagi=once-formerly>formerly | M kaladest=fish+PLURAL+ELATIVE , | S2 kes=RELATIVE | V2 on=be | T2 nüüd=now | C2 väljasuremise=extinction+GENITIVE äärel=verge+on@on-the-verge-with(äärel) .
      clauses: 2=in-M
      also: (S V T / T V S) M , S2 ((V2 T2) C2 / T2 C2 V2)
    on-the-verge.3:
      say: S [ ma=i ] | V pidin=must+PAST>be+verge@on-the-verge-with(pidin_just) | T just=just:just>verge | O [ oma=own>my ] assistenti=assistant | Vb noomima=rebuke | Vc [ hakkama=begin ] , | L2 kui=when-link | V2 märkasin=notice+PAST+i | O2 omaenda=own:omaenda viga=mistake .
      also: S (V T) (O (Vb Vc) / Vc (O Vb)) , L2 (V2 O2)
      not: noomima > noomida / noomisin / noominud @fixed-pair(hakkama,-ma)
    on-the-verge.4:
      say: T pärast=after aastatepikkusi=year+long oletusi=conjecture+PLURAL | V on=be | S teadlased=scientist+PLURAL | C mõistatuse=mystery+GENITIVE lahendamise=unravel+VERBAL_NOUN lävel=verge:lävi+on@on-the-verge-with(lävel) .
      also: S V (T C)
      not: lahendamise > lahendamine / lahendamist / lahendada @postposition-takes-case(lävel,GENITIVE)
    on-the-verge.5:
      say: S ta=she | V oli=be+PAST | M uudisest=news+from | C nii=so-degree vaimustuses=elated , | L2 et=that-clause | S2 [ ta=she ] | V2 oli=be+PAST | V2b nutma=cry>tear puhkemas=begin:puhkema>verge@on-the-verge-with(-mas) .
      also:
        - (S V (M C) / M V S C) , L2 S2 V2 V2b
        - ta oli uudisest nii vaimustuses, et ta oli puhkemas nutma.
    story.1:
      say: S Tom=tom | V oli=be+PAST | T just=just:just>verge | Vb magama_jäämas=fall-asleep , | L2 kui=when-link | S2 tema=his koer=dog | V2 hakkas=begin+PAST | M2 hüsteeriliselt=hysterically | V2b haukuma=bark .
    story.2:
      say: V2@infinitive-first suutmata=can:suutma+without>unable | O2 looma=animal | V2b rahustada=calm-verb , | V järgnes=follow+PAST | S Tom=tom>he | O talle=it:tema+to | M vastumeelselt=reluctantly | P restorani=restaurant+to .
    story.3:
      say: P köögis=kitchen+in | V oli=be+PAST | S kuumal=hot pliidil=stove+on kõrbenud=singe:kõrbema+PARTICIPLE rätik=towel | T kohe-kohe=about-to | Vb süttimas=catch-fire .
    story.4:
      say: L2 kui=if | V2@verb-before-new-subject poleks=not+be+CONDITIONAL olnud=be+PARTICIPLE | S2 tema=his kangelaslikku=heroic koera=dog , | V oleks=be+CONDITIONAL | S Tom=tom | O kõik=everything | Vb kaotanud=lose .
    story.5:
      say: S kangelane=hero-brave | L@linker-after-subject aga=however | V polnud=not+PAST_PERFECT | O pliidist=stove+ELATIVE | Vb väljagi_teinud=notice:välja_tegema>ignore | L2 ja=and | V2 silmitses=gaze+PAST | M2 igatsevalt=wistfully | O2 külmkappi=refrigerator .
      clauses: 2=main
  questions:
    - Mis oli süttimas? | Rätik. | Kardin. | Menüü.
    - Mis koera tegelikult huvitas? | Külmkapp. | Suits. | Kass õues.

economy:
  title: Napisõnalisus
  patterns:
    leaving-out-repeats:
      name: Korduste ärajätmine
      shape: S V O , S aga O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Järjekorras tagasi viitamine
      shape:
        - … , esimene C ja teine C
        - S ja S V vastavalt O ja O
      notes: former-latter-with(esimene,viimane) respectively-with(vastavalt)
  sentences:
    leaving-out-repeats.1:
      say: S mõned=some [ inimesed=people ] | V leiavad=find | O õnne=happiness | P spontaansuses=spontaneity+in , | S2 teised=other+PLURAL@repeat-left-out | L2@linker-after-subject [ aga=whereas:aga>and ] | P2 hoolikalt=carefully:hoolikalt kavandatud=plan-verb:kavandama+PARTICIPLE rutiinis=routine+in .
      clauses: 2=main
      also: S V (O P) , (S2 L2) P2
      not: teised > teisi / teiste / teistel @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: E mu=my nooremal_õel=younger-sister+ADESSIVE | V on=be>have | S annet=knack | M teaduse=science peale=for:peale , | E2 minul=i+ADESSIVE@repeat-left-out | L2@particle-second(aga) [ aga=whereas:aga>and ] | M2@focus-last kokanduse=cooking peale=for:peale .
      clauses: 2=main
      also: E V (S M) , (E2 L2) M2
      not: minul > mina / mind / minule @experiencer-case(ADESSIVE)
    leaving-out-repeats.3:
      say: S esimene=first kriitik=critic | V nimetas=call-name+PAST | O romaani=novel | C lüüriliseks=lyrical+TRANSLATIVE , | S2 teine=second@repeat-left-out | C2 sentimentaalseks=sentimental+TRANSLATIVE | L3 ja=and | S3 kolmas=third | C3 tüütuks=tedious+TRANSLATIVE .
      clauses: 2=main 3=main
      also:
        - O V S C , S2 C2 L3 S3 C3
        - S V O C , S2 C2 , S3 C3 ~L3
      not: tüütuks > tüütu / tüütut / tüütuna @complement-case(TRANSLATIVE)
    leaving-out-repeats.4:
      say: S [ me=we ] | V eraldasime=allot+PAST | R esitlusele=presentation+to | O kaks=two tundi=hour | L2 ja=and | R2 küsimustele=question+PLURAL+to@repeat-left-out | O2 ainult=only kümme=ten minutit=minute .
      clauses: 2=main
      also: (S V (R O) / R V S O) L2 (R2 O2)
    leaving-out-repeats.5:
      say: S ta=she | V oleks=be+CONDITIONAL võinud=can:võima+PARTICIPLE | M koosoleku=meeting+GENITIVE vältimiseks=avoid+VERBAL_NOUN+so-that | O haigust=illness | Vb teeselda=feign , | L2 kuid=but:kuid | S2 [ ta=she ] | V2 otsustas=decide+PAST>choose | M2 teisiti=differently>not@stand-in-word(teisiti) .
      clauses: 2=main
      also:
        - S V (M O Vb) , L2 S2 V2 M2
        - koosoleku vältimiseks oleks ta võinud haigust teeselda, kuid ta otsustas teisiti.
        - koosoleku vältimiseks oleks ta võinud teeselda haigust, kuid ta otsustas teisiti.
        - ta oleks koosoleku vältimiseks võinud haigust teeselda, kuid ta otsustas teisiti.
        - ta oleks koosoleku vältimiseks võinud teeselda haigust, kuid ta otsustas teisiti.
    former-and-latter.1:
      say: E mul=i+ADESSIVE | V on=be>have | S kass=cat ja=and koer=dog , | S2 esimene=former-first@former-latter-with(esimene,teine) | V2 [ on=be ] | C2 laisk=lazy | L3 ja=and | S3 teine=second>latter | C3 energiline=energetic .
      clauses: 2=main 3=main
      also: mul on koer ja kass, esimene on energiline ja teine laisk.
    former-and-latter.2:
      say: P peahoones=main+building+in ja=and juurdeehitises=annex+in | V on=be>have | X vastavalt=respectively@respectively-with(vastavalt) | S@existing-thing-after-verb kakskümmend=twenty ja=and kaksteist=twelve ruumi=room:ruum .
      also: juurdeehitises ja peahoones on vastavalt kaksteist ja kakskümmend ruumi.
      not: vastavalt > vastav / vastavat / vastama @respectively-with(vastavalt)
    former-and-latter.3:
      say: L2 kui=if | S2 [ ma=i ] | V2 pean=must | V2b valima=choose | M2 meelituste=flattery+PLURAL ja=and ausa=candid kriitika=criticism vahel=between , | V eelistan=prefer+i | O viimast=latter@former-latter-with(esimene,viimane) .
      also:
        - L2 S2 V2 M2 V2b , V O / L2 V2 (V2b M2) , V S2 O
        - S2 V O , L2 V2 (V2b M2) / V O , L2 S2 V2 (V2b M2) / L2 S2 M2 V2b V2 , V O
      not: viimast > viimane / viimase / viimases @verb-takes-case(eelistama,PARTITIVE)
    former-and-latter.4:
      say: S nende=their poeg=son ja=and tütar=daughter | V õpivad=study | X vastavalt=respectively@respectively-with(vastavalt) | O zooloogiat=zoology ja=and antropoloogiat=anthropology .
      also: nende tütar ja poeg õpivad vastavalt antropoloogiat ja zooloogiat.
      not: vastavalt > vastav / vastavad / vastama @respectively-with(vastavalt)
    former-and-latter.5:
      say: S [ me=we ] | V kaalusime=consider+PAST | O nii=both:nii puitu=wood kui=and:kui [ ka=also ] terast=steel , | L2 kuid=but:kuid | S2 ainult=only viimane=latter@former-latter-with(esimene,viimane) | V2 oli=be+PAST | C2 piisavalt=sufficiently vastupidav=durable .
      clauses: 2=main
      also: S V O , L2 C2 V2 S2
    story.1:
      say: S Tom=tom ja=and Omar=omar | V osalesid=take-part+PAST | P supivõistlusel=soup+contest+at , | S2 esimene=former-first | M2@manner-after-subject enesekindlalt=confidently | L3 ja=and | S3 teine=second>latter | M3@manner-after-subject kogemata=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V tõi=bring+PAST | Vb kaasa=bring+PART | O aukartustäratava=formidable kogu=collection haruldasi=rare vürtse=spice+PLURAL , | S2 Omar=omar | L2@linker-after-subject aga=whereas:aga>and | O2 üheainsa=sole:üksainus sibula=onion .
      clauses: 2=main
    story.3:
      say: M kõigi=everyone+GENITIVE hämmastuseks=amazement+to | V said=get+PAST>finish-rank | S kokk=cook-noun ja=and õpetaja=teacher | X vastavalt=respectively | O teise=second ja=and esimese=first koha=place .
    story.4:
      say: S Omar=omar | V avastas=discover+PAST | M jahmunult=aghast+ADVERBIAL , | L2 et=that-clause | V2 oli=PAST_PERFECT viinud=take-somewhere>carry | R2 kohtunikele=judge-contest+PLURAL+to | O2 Tomi=tom+GENITIVE varupoti=spare+pot .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V suhtus=act:suhtuma+PAST>be | O iseendale=self+to kaotamisse=lose-game+VERBAL_NOUN | M suuremeelselt=magnanimous+ADVERBIAL , | L2 seega=so | V2 jäi=remain+PAST>keep | S2 medal=medal | R2 talle=he+to | L3 ja=and | S3 lilled=flower+PLURAL | R3@focus-last Omarile=omar+to .
      clauses: 2=main 3=main
  questions:
    - Miks Omar võitis? | Ta pakkus kogemata Tomi suppi. | Ta kasutas haruldasi vürtse. | Kohtunikud armastasid sibulat.
    - Mis jäi Omarile? | Lilled. | Medal. | Pott.

the-last-word:
  title: Viimane sõna
  patterns:
    conceding-then-returning:
      name: Möönmine ja oma väite juurde naasmine
      shape:
        - S V küll … , kuid …
        - tõsi , S V … , ent …
      notes: concede-return-with(küll,kuid) concede-return-with(tõsi,ent)
    all-the-more:
      name: Põhjus, mis teeb väite tugevamaks
      shape:
        - S on seda C+m , et …
        - S V O seda enam , et …
      notes: all-the-more-with(seda_enam) fixed-pair(seda,et)
      forms: irooniline → seda iroonilisem
  sentences:
    conceding-then-returning.1:
      say: S meetod=method | V on=be | X küll=admittedly:küll@concede-return-with(küll,kuid) | C vananenud=outmoded , | L2 kuid=but:kuid | S2 [ see=it ] | V2 töötab=work-function | T2 endiselt=still:endiselt | M2 paremini=well+COMPARATIVE | M2b kui=than ükski=any:ükski teine=other .
      clauses: 2=main
      also:
        - S V X C , L2 T2 V2 S2 M2 M2b
        - see meetod on küll vananenud, kuid töötab endiselt paremini kui ükski teine.
      not: paremini > hästi / parem / hästimini @form-of-word(hästi,paremini)
    conceding-then-returning.2:
      say: V@verb-before-clause [ on=be ] | C tõsi=true@concede-return-with(tõsi,ent) , | L2 et=that-clause | O2@topic-first paljusid=many ülesandeid=task+PLURAL | V2 saab=can | V2b automatiseerida=automate , | L3 ent=but:ent | S3 inimese=person+GENITIVE>human otsustusvõime=judgment | V3 jääb=remain | C3 esmatähtsaks=paramount+TRANSLATIVE .
      clauses: 2=S 3=main
      also: (V C) , L2 O2 V2 V2b , L3 (S3 V3 C3 / C3 V3 S3)
      not: esmatähtsaks > esmatähtis / esmatähtsat / esmatähtsal @complement-case(TRANSLATIVE)
    conceding-then-returning.3:
      say: S ta=he | V võib=may | X [ küll=admittedly:küll@concede-return-with(küll,kuid) ] | C erak=recluse | Vb olla=be , | L2 kuid=but:kuid | S2 [ ta=he ] | V2 pole=not+PERFECT | T2 kunagi=ever>never | V2b keeldunud=refuse | O2@object-after-verb naabrit=neighbor | V2c aitamast=help .
      clauses: 2=main
      also: S V X (C Vb) , L2 (S2 V2 T2 (V2b (O2 V2c) / O2 V2c V2b) / O2 V2c V2 S2 T2 V2b / T2 V2 S2 V2b O2 V2c)
      not: kuid > vaid @word-for-this-sense(kuid,vaid) / kuid et @word-not-needed(et) / hoolimata @concede-return-with(küll,kuid)
    conceding-then-returning.4:
      say: S [ ma=i ] | V möönan=concede@concede-return-with(möönan,kuid) , | L2 et=that-clause | S2 [ sa=you ] | V2 olid=be+PAST | C2 väsinud=tired , | L3 kuid=but:kuid | S3 see=that | V3 ei=not õigusta=excuse-verb | O3 su=your halvustavaid=disparaging märkusi=remark+PLURAL .
      clauses: 2=O 3=main
      also: S V , L2 S2 (V2 C2) , L3 (S3 (V3 O3) / O3 S3 V3)
    conceding-then-returning.5:
      say: X muidugi=of-course@concede-return-with(muidugi,kuid) | V@verb-second oli=be+PAST>have | E meil=we+ADESSIVE | S kõhklusi=qualm+PLURAL , | L2 kuid=but:kuid | S2 tõsiasi=fact | V2 on=be>remain | C2 [ see=that ] , | L3 et=that-clause | S3 plaan=plan | V3 õnnestus=succeed+PAST .
      clauses: 2=main 3=in-C2
      also: (E V X / X E V) S , L2 S2 V2 C2 , L3 S3 V3
    all-the-more.1:
      say: S tema=her edu=success | V on=be | C seda=that>all-the-more@all-the-more-with(seda) märkimisväärsem=remarkable+COMPARATIVE , | L2 et=that-clause>because | E2 tal=she+ADESSIVE | V2 polnud=not+be+PAST>have | O2 kedagi=anyone>nobody | V2b eeskujuks_võtta=emulate .
      also: S V C , L2 E2 (O2 V2b V2 / V2 V2b O2) / C V S , L2 E2 V2 O2 V2b
      not: seda > see / selle / kõik @all-the-more-with(seda)
    all-the-more.2:
      say: S vaikus=silence | V oli=be+PAST | C seda=that>all-the-more@all-the-more-with(seda) häirivam=unnerving+COMPARATIVE , | L2 et=that-clause>because | S2 maja=house | V2 oli=be+PAST | M2 lapsi=child+PLURAL+PARTITIVE | C2 täis=full .
      also:
        - S V C , L2 S2 (V2 C2 M2 / M2 C2 V2)
        - C V S , L2 S2 V2 (M2 C2)
      not: häirivam > häiriv / häirivaim / häirivat @form-of-word(häiriv,häirivam)
    all-the-more.3:
      say: S [ ma=i ] | V hindan=value-verb | O teie=your:teie külaskäiku=visit-noun | M seda=that>all-the-more@all-the-more-with(seda_enam) enam=more:enam , | L2 et=that-clause>because | S2 [ te=you:teie+POLITE ] | V2 olete=be | C2 nii=so-degree hõivatud=busy .
      also: (S V (O M) / O V S M / M V S O) , L2 S2 (V2 C2)
      not: seda enam > enam seda / kõik enam / see enam @fixed-expression(seda_enam)
    all-the-more.4:
      say: S viga=mistake | V on=be | C seda=that>all-the-more@all-the-more-with(seda) iroonilisem=ironic+COMPARATIVE , | L2 et=that-clause>because | S2 [ see=it ] | V2 esineb=appear:esinema | P2 täpsusest=accuracy+about rääkivas=speak+PARTICIPLE raamatus=book+in .
      also:
        - S V C , L2 S2 P2 V2
        - see viga on seda iroonilisem, et esineb täpsusest rääkivas raamatus.
        - C V S , L2 S2 V2 P2
    all-the-more.5:
      say: S [ me=we ] | V vajame=need | O seda=this raamatukogu=library | M seda_enam=all-the-more@all-the-more-with(seda_enam) , | L2 et=that-clause>because | P2 lähikonnas=vicinity+in | S2 [ ühtki=any:ükski>none ] teist=other | V2@verb-last-after(et) ei=not ole=exist .
      also:
        - (S V O M / O V S M / M V S O) , L2 (P2 (S2 V2) / S2 (P2 V2))
        - S V M O , L2 P2 (S2 V2)
    story.1:
      say: T kümme=ten aastat=year pärast=after linna=town+to saabumist=arrive+VERBAL_NOUN | V kutsus=invite+PAST | S Mia=mia | O kõik=all oma=own>her sõbrad=friend+PLURAL | P õhtusöögile=dinner+to .
    story.2:
      say: X tõsi=admittedly , | S ma=i | V olen=PERFECT | E@doer-after-verb teil=you-plural+ADESSIVE | T sageli=often | Vb oodata=wait lasknud=let:laskma+CAUSATIVE , | L2 aga=but | T2 täna_õhtul=tonight | V2 saabusin=arrive+PAST+i | C2 esimesena=first+ESSIVE .
      clauses: 2=main
    story.3:
      say: S teie=your:teie sõprus=friendship | V on=be | C seda=that>all-the-more hinnalisem=precious+COMPARATIVE , | L2 et=that-clause>because | V2 tulin=come+PAST+i | P2 siia=here:siia | C2 võõrana=stranger+as .
    story.4:
      say: M vaikival=tacit kokkuleppel=agreement:kokkulepe+by | V ei=not maininud=mention+PAST | S keegi=anyone>nobody , | L2 et=that-clause | S2 Leo=leo | V2 oli=PAST_PERFECT | O2 Mia=mia+GENITIVE>her käekella=watch-noun | M2 tunni=hour võrra=by:võrra ette=ahead | V2b keeranud=set-clock .
      clauses: 2=O
    story.5:
      say: S te=you:teie+POLITE | V ei=not pruugi=may:pruukima | T alati=always | C täpne=punctual | Vb olla=be , | X kallis=dear Mia=mia , | L2 kuid=but:kuid | S2 te=you:teie+POLITE | V2 olete=PERFECT | T2 alati=always | C2 ootamist=wait-noun väärt=worth | V2b olnud=be .
      clauses: 2=main
  questions:
    - Mida Mia tähistas? | Kümmet aastat selles linnas. | Oma sünnipäeva. | Oma uut stuudiot.
    - Miks ta esimesena kohale jõudis? | Leo oli tema kella ette keeranud. | Ta oli tulnud taksoga. | Teised olid ära eksinud.
