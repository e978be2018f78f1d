emphasis:
  title: Rõhutamine
  patterns:
    singling-out:
      name: Isiku või asja esiletõstmine
      shape:
        - just S V O
        - just P V S …
        - S oli see , kes V …
      notes: single-out-with(just) emphasis-first focus-last
    leading-up:
      name: Peamiseni juhatamine
      shape:
        - see , mida S V , on C
        - O V S
      notes: lead-up-with(see) focus-last
  sentences:
    singling-out.1:
      say: S@emphasis-first just=EMPHASIS@single-out-with(just) Niina=nina | V leidis=find+PAST | P vana=old silla=bridge lähedalt=near+from | O kivistise=fossil .
      also: S V O P / O V (P S) / P V O S
      not: just Niina > just Niinat / just Niinal @subject-case(NOMINATIVE) / just Niina kes @word-not-needed(kes)
    singling-out.2:
      say: S@emphasis-first just=EMPHASIS@single-out-with(just) lihtsus=simplicity | V teeb=make | O selle=this kujunduse=design | C nii=so-degree ilusaks=beautiful+TRANSLATIVE .
      also: O V (C S) / C V O S
    singling-out.3:
      say: S@emphasis-first just=EMPHASIS@single-out-with(just) teie=you:teie+POLITE | V julgustasite=reassure+PAST | O mind=i , | L2 kui=when-link | S2 [ ma=i ] | V2 tahtsin=want+PAST | O2 stuudiot=studio | V2b sulgeda=close .
      also: (S V O / O V S) , L2 S2 (V2 (O2 V2b) / O2 V2b V2) / L2 S2 (V2 (O2 V2b) / O2 V2b V2) , V (S O)
      not: just teie > just te @form-of-word(te,teie) / just teid @subject-case(NOMINATIVE) / just teie kes @word-not-needed(kes)
    singling-out.4:
      say: P@emphasis-first just=EMPHASIS@single-out-with(just) Tokyos=tokyo+in | V tegime=do+PAST>collaborate | S [ me=we ] | T esimest_korda=first-time | M suures=large projektis=project+in | O koostööd=collaboration>collaborate .
      also:
        - P (V S) (T (M O) / M T O) / (S V T / T V S) (M O) P
        - P V S O T M
    singling-out.5:
      say: O@topic-first kolleege=colleague+PLURAL | V solvab=offend | S [ just=EMPHASIS@single-out-with(just) ] tema=his sarkasm=sarcasm , | Sb@aside-after-phrase mitte=not:mitte kriitika=criticism .
      also:
        - S , Sb , V O / S V O , Sb
        - tema kolleege solvab just sarkasm, mitte kriitika.
        - just sarkasm, mitte kriitika, solvab tema kolleege.
      not: mitte > ei / pole / ära @negation-with(mitte)
    leading-up.1:
      say: S see=that@lead-up-with(see) , | O2 mida=RELATIVE>what | S2 [ ma=i ] | V2 vajan=need , | V on=be | C hea=good ventilatsiooniga=ventilation+with avar=spacious tuba=room .
      clauses: 2=in-S
      also:
        - C V S , O2 S2 V2
        - O2 S2 V2 , V C ~S
        - see, mida ma vajan, on avar hea ventilatsiooniga tuba.
        - see, mida ma vajan, on avar tuba hea ventilatsiooniga.
        - mida ma vajan, on avar hea ventilatsiooniga tuba.
        - mida ma vajan, on avar tuba hea ventilatsiooniga.
        - avar hea ventilatsiooniga tuba on see, mida ma vajan.
        - avar tuba hea ventilatsiooniga on see, mida ma vajan.
      not: mida > keda @animate-or-thing(kes,mis) / mille / millel @relative-word-form
    leading-up.2:
      say: M kõige=most rohkem=more | V imetleme=admire | S [ me=we ] | P Niina=nina juures=at>about | O@focus-last tema=her vastupidavust=resilience rasketel=difficult aegadel=times-period+in .
      also:
        - S V (M P) O / P V S M O / M S V P O
        - P S V M O / O V S P M
    leading-up.3:
      say: E teadlastele=researcher+PLURAL+ALLATIVE | V teeb_muret=worry-someone@lead-up-with(teeb_muret) | S@new-subject-last elurikkuse=biodiversity+GENITIVE kadu=loss meie=our jõgedes=river+PLURAL+in .
      also:
        - S V E
      not: teadlastele > teadlased / teadlasi / teadlaste @experiencer-case(ALLATIVE)
    leading-up.4:
      say: S ainus=only-adj>all@lead-up-with(ainus) , | O2 mida=RELATIVE | S2 [ ma=i ] | T2 pärast=after tüütut=tedious koosolekut=meeting | V2@verb-last-after(mida) tahan=want , | V on=be | C värskendav=refreshing jalutuskäik=walk-noun .
      clauses: 2=in-S
      also: S , O2 S2 V2 T2 , V C / C V S , O2 S2 (T2 V2) / T2 V S , O2 S2 V2 , C / T2 V C S , O2 S2 V2
      not: mida > et @relative-with(mida) / keda @animate-or-thing(kes,mis) / millest @relative-word-form
    leading-up.5:
      say: T esimese=first>first-adv asjana=thing+ESSIVE@lead-up-with(esimese_asjana) | V peaksite=should | S [ te=you:teie+POLITE ] | O kõik=all>every köögiseadmed=kitchen+appliance:seade+PLURAL | P vooluvõrgust=electricity:vooluvõrk+from>unplug | Vb eemaldama=remove>unplug .
      also: (T V S / S V T) (O P Vb)
    story.1:
      say: T igal=every hommikul=morning | V avastas=discover+PAST | S härra_Silva=mr-silva , | L2 et=that-clause | P2 tema=his aiast=garden+from | V2 oli=PAST_PERFECT kadunud=disappear | S2@new-subject-last veel=more:veel>other üks=one istik=seedling .
      clauses: 2=O
    story.2:
      say: S ma=i | V olen=be | C kindel=certain , | L2 et=that-clause | S2@emphasis-first just=EMPHASIS teie=your:teie koer=dog | V2 hävitab=destroy | O2 mu=my köögivilju=vegetable+PLURAL .
      clauses: 2=O
    story.3:
      say: S Tom=tom | V nõustus=agree-consent+PAST | M@manner-after-verb vastumeelselt=reluctantly | Mb temaga=he+with koos=together | T ühe=one jaheda=chilly öö=night | O aeda=garden | Vb valvama=watch:valvama .
    story.4:
      say: S see=that , | O2 mida=RELATIVE>what | S2 nad=they | T2 keskööl=midnight+at | V2 nägid=see+PAST , | V oli=be+PAST | C lehtsalati=lettuce poole=toward marssiv=march-verb+PARTICIPLE tigude=snail+PLURAL+GENITIVE armee=army .
      clauses: 2=in-S
    story.5:
      say: T järgmisel=next päeval=day | V sai=receive+PAST | S koer=dog | O ametliku=formal vabanduse=apology ja=and hiiglasliku=enormous kondi=bone .
  questions:
    - Kes köögivilju hävitas? | Teod. | Tuvid. | Tomi koer.
    - Mille sai koer peale vabanduse? | Kondi. | Palli. | Teki.

whatever-happens:
  title: Mis ka ei juhtuks
  patterns:
    no-matter-how:
      name: Kui määr ei muuda midagi
      shape:
        - ükskõik kui C S ka on , V S …
        - kui C S ka ei V+ks , V S …
      notes: no-matter-with(ükskõik_kui) empty-negative(kui_…_ka)
    covering-every-case:
      name: Kõigi võimaluste hõlmamine
      shape:
        - mis ka ei V+ks , V S …
        - ükskõik kuhu S V , V S …
        - V S või mitte
      notes: no-matter-with(ükskõik) empty-negative(mis_ka) whether-or-not-with(või_mitte)
  sentences:
    no-matter-how.1:
      say: C2@opener-first(ükskõik_kui) ükskõik=no-matter@no-matter-with(ükskõik_kui) kui=how:kui väsinud=tired | S2 Sara=sara | X2 [ ka=PARTICLE ] | V2 on=be , | M patsientidega=patient+PLURAL+with | V on=be | S ta=she | T alati=always | C taktitundeline=tactful .
      also:
        - C2 S2 X2 V2 , (V S) (T (M C) / M T C) / S2 V (T (M C) / M T C) , C2 S X2 V2
        - C2 S X2 V2 , (V S2) (T (M C) / M T C)
      not: ükskõik kui > ükskõik kuidas @word-for-this-sense(kui,kuidas) / kui ükskõik @word-before-word(ükskõik,kui) / ükskõik nii @no-matter-with(ükskõik_kui)
    no-matter-how.2:
      say: M2@opener-first(ükskõik_kui) ükskõik=no-matter@no-matter-with(ükskõik_kui) kui=how:kui palju=much | S2 sa=you | O2 mind=i | X2 [ ka=PARTICLE ] | V2 meelitad=flatter , | O@emphasis-first [ oma=own>my ] autot=car | S ma=i | R sulle=you+to | V ei=not laena=lend .
      also:
        - M2 S2 (O2 X2) V2 , ((S V) (R O) / S R O V / O S R V) / (S V (R O) / S R O V / O S R V) , M2 S2 (O2 X2) V2
        - M2 S2 (O2 X2) V2 , O (S V) R
    no-matter-how.3:
      say: T2@opener-first(ükskõik_kui) ükskõik=no-matter@no-matter-with(ükskõik_kui) kui=how:kui sageli=often | S2 me=we | O2 rõdu=balcony | V2 puhastame=clean-verb , | S tuvid=pigeon+PLURAL | V tulevad=return | T alati=always | Vb tagasi=return+PART .
      also: T2 S2 (O2 V2) , ((S V) T / T V S) Vb / S V T Vb , T2 S2 (O2 V2)
      not: kui > kuidas @word-for-this-sense(kui,kuidas) / nii / mis @no-matter-with(ükskõik_kui)
    no-matter-how.4:
      say: S ajakirjanik=journalist | V peab=must | Vb kontrollima=check | O iga=every kuulujuttu=rumor , | C2@opener-first(ükskõik_kui) ükskõik=no-matter@no-matter-with(ükskõik_kui) kui=how:kui usutavalt=plausible+ADVERBIAL | S2 see=it | V2 kõlab=sound-verb .
      also:
        - S V O Vb , C2 S2 V2 / C2 S2 V2 , (V S) (Vb O)
        - O V S Vb , C2 S2 V2
      not: kui > kuidas @word-for-this-sense(kui,kuidas) / nii / et @no-matter-with(ükskõik_kui)
    no-matter-how.5:
      say: C2@opener-first(kui) kui=how:kui>no-matter+how@no-matter-with(kui_…_ka_ei) hirmutav=daunting | S2 ülesanne=task | X2 ka=PARTICLE | V2 ei=not@empty-negative(kui_…_ka) tunduks=seem+CONDITIONAL , | S need=this+PLURAL naised=woman+PLURAL | V viivad=finish:lõpule_viima | O selle=it | Vb lõpule=finish:lõpule_viima+PART .
      also:
        - C2 (S2 X2) V2 , (S V) O Vb / S V O Vb , C2 (S2 X2) V2
    covering-every-case.1:
      say: S2@opener-first(mis) mis=what>whatever@no-matter-with(mis_ka_ei) | P2 tööl=work-noun+at | X2 ka=PARTICLE | V2 ei=not@empty-negative(mis_ka) juhtuks=happen+CONDITIONAL , | V võid=can:võima | S [ sa=you ] | R mulle=i+to | T alati=always | Vb südant_puistata=confide .
      also: S2 ((P2 X2) V2 / X2 V2 P2) , ((V S) (R T) / R V S T) Vb / S V (R T) Vb , S2 (P2 X2) V2
      not: ei juhtuks > ei juhtub / ei juhtuma / ei juhtuda @form-needed(CONDITIONAL)
    covering-every-case.2:
      say: S2@opener-first(kes_iganes) kes_iganes=whoever:kes_iganes@no-matter-with(kes_iganes) | O2 selle=this nutika=ingenious mehhanismi=mechanism | V2@verb-last-after(kes_iganes) kavandas=design-verb:kavandama+PAST , | V teadis=know+PAST | M kelladest=clock+PLURAL+about | O palju=much .
      clauses: 2=S
      also: S2 (O2 V2) , V (M O)
      not: kes_iganes > keda_iganes / kelle_iganes @subject-case(NOMINATIVE) / iganes_kes @word-before-word(kes,iganes)
    covering-every-case.3:
      say: S [ me=we ] | V peame=must | O arve=invoice | Vb [ ära=pay+PART ] maksma=pay , | V2@verb-first-in-condition meeldib=like | S2 tulemus=result | E2 meile=we+to | X2@particle-last(või_mitte) või=or>whether+or@whether-or-not-with(või_mitte) mitte=not:mitte .
      also: (S V (O Vb) / O V S Vb) , V2 (S2 E2) X2 / V2 (S2 E2) X2 , ((S V) O / O V S) Vb
      not: või mitte > ega mitte / ja mitte / või ära @whether-or-not-with(või_mitte)
    covering-every-case.4:
      say: P2@opener-first(ükskõik_kuhu) ükskõik=no-matter>wherever@no-matter-with(ükskõik_kuhu) kuhu=where-to | S2 Mia=mia | V2 läheb=go , | V võtab=take | S ta=she | Vb kaasa=take:kaasa_võtma+PART | O visandiploki=sketchbook ja=and mõne=a-few pliiatsi=pencil .
      also:
        - P2 S2 V2 , (V S) (Vb O) / S2 V (Vb O) , P2 S V2
        - ükskõik kuhu Mia läheb, võtab ta kaasa mõne pliiatsi ja visandiploki.
        - ükskõik kuhu Mia läheb, võtab ta mõne pliiatsi ja visandiploki kaasa.
        - ükskõik kuhu Mia läheb, ta võtab kaasa mõne pliiatsi ja visandiploki.
        - Mia võtab kaasa mõne pliiatsi ja visandiploki, ükskõik kuhu ta läheb.
        - P2 S V2 , V S2 (Vb O)
      not: kuhu > kus @word-for-this-sense(kuhu,kus) / kui / kes @no-matter-with(ükskõik_kuhu)
    covering-every-case.5:
      say: O2@opener-first(ükskõik_millise) ükskõik=no-matter>whichever@no-matter-with(ükskõik_milline) millise=which marsruudi=itinerary | S2 te=you:teie+POLITE | V2 valite=choose , | V veedate=spend-time+you | P poolsaarel=peninsula+on | O kaks=two ööd=night .
      also: O2 S2 V2 , (V O P / P V O) / (V (P O) / P V O) , O2 S2 V2 / S2 V (P O) , O2 V2 / O2 V2 , (V S2) (P O)
    story.1:
      say: S Omar=omar | V lubas=promise+PAST | R tütrele=daughter+to , | L2 et=that-clause | V2 mängib=play-music | P2 tema=her peol=party+at | O2 kitarri=guitar , | S3@opener-first(mis) mis=what>whatever | X3 ka=PARTICLE | V3 ei=not juhtuks=happen+CONDITIONAL .
      clauses: 2=O 3=under-2
    story.2:
      say: T sel=that päeval=day | V ei=not leidnud=find+PAST | S ta=he | O oma=own>his kitarri=guitar , | M2@opener-first(ükskõik_kui) ükskõik=no-matter kui=how:kui hoolega=hard-adv:hoolega | S2 ta=he | X2 ka=PARTICLE | V2 otsis=search+PAST .
    story.3:
      say: V2@verb-first-in-condition on=be>have | E2 sul=you+ADESSIVE | S2 pill=instrument | X2@particle-last(või_mitte) või=or>whether+or mitte=not:mitte , | S kümme=ten last=child | V ootab=expect | O kontserti=concert .
    story.4:
      say: S ta=he | V jagas=hand-out+PAST | Vb laiali=hand-out+PART | O potid=pot+PLURAL ja=and puulusikad=wooden+spoon+PLURAL | L2 ning=and:ning | S2 spontaanne=spontaneous kontsert=concert | V2 osutus=turn-out:osutuma+PAST>be | C2 erakordselt=phenomenal+ADVERBIAL menukaks=popular:menukas>success .
      clauses: 2=main
    story.5:
      say: S see=that | V on=be | C parim=good+SUPERLATIVE asi=thing , | S2 mis=RELATIVE | P2 sinu=your pottidest=pot+PLURAL+from | T2 kunagi=ever | V2@verb-last-after(mis) tulnud=come on=PERFECT .
      clauses: 2=in-C
  questions:
    - Mis mure Omaril oli? | Tema kitarr oli kadunud. | Ta oli kätt vigastanud. | Ta oli laulud unustanud.
    - Mida lapsed pottidega tegid? | Tegid muusikat. | Keetsid suppi. | Ehitasid torni.

hindsight:
  title: Tagantjärele tarkus
  patterns:
    another-present:
      name: Kuidas teistsugune minevik muudaks olevikku
      shape: kui S oleks Vb+nud , V+ks S praegu …
      notes: mixed-condition unreal-past-with(oleks_…-nud) unreal-result-with(-ks)
    deducing-the-past:
      name: Juhtunu järeldamine
      shape:
        - S peab olema Vb+nud
        - S ei saa olla Vb+nud
        - S võis Vb+da
      notes: past-deduction-with(peab_olema_…-nud) past-deduction-with(ilmselt) possibility-with(võis)
  sentences:
    another-present.1:
      say: L2 kui=if | S2 [ ma=i ] | V2 oleksin=be+CONDITIONAL@mixed-condition | T2 eile_õhtul=last-night | O2 telefoni=phone | V2b laadinud=charge-battery+PARTICIPLE , | V ei=not oleks=be+CONDITIONAL | S me=we | T praegu=now:praegu | C eksinud=lost .
      also:
        - L2 S2 (V2 (T2 O2 V2b) / T2 O2 V2b V2) , (V S T / S V T) C / S V T C , L2 S2 (V2 (T2 O2 V2b) / T2 O2 V2b V2)
        - V2 S2 (T2 O2) V2b , V S T C ~L2
      not: laadinud > laadisin / laadima / laadida @form-needed(PARTICIPLE)
    another-present.2:
      say: L2 kui=if | S2 [ sa=you ] | V2 oleksid=be+CONDITIONAL@mixed-condition | V2b kandnud=wear+PARTICIPLE | O2 paremaid=good+COMPARATIVE kingi=shoe+PLURAL , | V ei=not oleks=be+CONDITIONAL>have | E sul=you+ADESSIVE | T nüüd=now | S ville=blister+PLURAL .
      also:
        - L2 S2 (V2 (V2b O2) / O2 V2b V2) , (V E) T S / E V (T S) , L2 S2 (V2 (V2b O2) / O2 V2b V2)
        - V2 S2 (V2b O2) , V E T S ~L2
        - L2 S2 V2 (V2b O2) , V E S T / T V E S , L2 S2 V2 (V2b O2)
    another-present.3:
      say: S ta=he | V oleks=be+CONDITIONAL@mixed-condition | T praegu=now:praegu>today | C puusepp=carpenter , | L2 kui=if | S2 [ ta=he ] | V2 oleks=be+CONDITIONAL | O2 väljaõppe=apprenticeship:väljaõpe | V2b lõpetanud=finish+PARTICIPLE .
      also:
        - (S V (T C) / T V S C) , L2 S2 (V2 (O2 V2b) / O2 V2b V2) / L2 S (V2 (O2 V2b) / O2 V2b V2) , V S2 T C
        - V2 S (O2 V2b) , V S2 T C ~L2
      not: oleks praegu > oli praegu / on praegu / olema praegu @unreal-result-with(oleks)
    another-present.4:
      say: L2 kui=if | S2 nad=they | V2 poleks=not+be+CONDITIONAL | O2 [ oma=own>their ] pärandit=inheritance | V2b [ ära=squander+PART ] raisanud=squander+PARTICIPLE , | V kuuluks=belong+CONDITIONAL>own-verb@mixed-condition | S viljapuuaed=orchard | T ikka_veel=still | E neile=they+to .
      also:
        - L2 S2 ((V2 O2) V2b / V2 V2b O2 / O2 V2b V2) , V (S (T E) / E T S / E S T) / (S V (T E) / E V T S) , L2 S2 ((V2 O2) V2b / V2 V2b O2 / O2 V2b V2)
        - V2 S2 O2 V2b , V S T E ~L2
      not: kuuluks > kuulus / kuuluma / kuulunud @unreal-result-with(kuuluks)
    another-present.5:
      say: X [ kas=QUESTION ] | S Sara=sara | V oleks=be+CONDITIONAL@mixed-condition | T praegu=now:praegu>today | C arst=doctor , | L2 kui=if | S2 [ tema=her ] vanemad=parent+PLURAL | V2 poleks=not+be+CONDITIONAL | O2 nii=so-degree palju=much | V2b ohverdanud=sacrifice-verb+PARTICIPLE ?
      also: (X S V / V S) (T C) , L2 S2 (V2 (O2 V2b) / O2 V2b V2) / L2 S2 V2 (O2 V2b) , X S V T C
    deducing-the-past.1:
      say: S keegi=someone | V peab=must-deduction@past-deduction-with(peab_olema_söönud) olema=PERFECT | O koogi=cake | Vb [ ära=eat+PART ] söönud=eat+PARTICIPLE , | L2 sest=because | P2 kõikjal=everywhere | V2 on=exist | S2@existing-thing-after-verb puru=crumb .
      also:
        - S V (O Vb) , L2 (P2 V2 S2 / S2 V2 P2)
        - keegi peab koogi ära söönud olema, sest kõikjal on puru.
        - keegi peab koogi olema ära söönud, sest kõikjal on puru.
        - keegi peab koogi ära söönud olema, sest puru on kõikjal.
      not: söönud > sõi / sööma / süüa @form-needed(PARTICIPLE)
    deducing-the-past.2:
      say: S su=your pass=passport | V ei=not saa=can@past-deduction-with(ei_saa_olla) | Vb olla=PERFECT | Vc aegunud=expire+PARTICIPLE , | L2 sest=because | S2 [ sa=you ] | V2 uuendasid=renew+PAST | O2 seda=it | T2 alles=only:alles eelmisel=last-previous aastal=year .
      also:
        - S V (Vb Vc) , L2 (S2 V2 O2 T2 / T2 (V2 S2) O2)
        - S V (Vb Vc) , L2 S2 T2 V2 O2
      not: olla > olema @form-of-word(olema,olla) / on / oli @verb-form-after(saama,INFINITIVE)
    deducing-the-past.3:
      say: S [ ma=i ] | V võisin=may+PAST@past-deduction-with(võisin) | O tšeki=receipt | T kontorit=office koristades=tidy-verb+while | Vb [ ära=misplace+PART ] kaotada=misplace .
      also: S V (O T Vb) / T V S (O Vb) / O V S (T Vb)
      not: kaotada > kaotama @form-of-word(kaotama,kaotada) / kaotasin / kaotanud @verb-form-after(võima,INFINITIVE)
    deducing-the-past.4:
      say: S radiaatorid=radiator+PLURAL | V on=be | C külmad=cold , | L2 seega=so | V2 on=PERFECT | S2 küte=heating | X2 ilmselt=probably:ilmselt>must-deduction@past-deduction-with(ilmselt) | T2 öösel=night+during | V2b välja_lülitunud=stop:välja_lülituma .
      clauses: 2=main
      also:
        - S V C , (L2 V2 (S2 X2 T2) / L2 S2 V2 (X2 T2) / L2 X2 V2 (S2 T2) / S2 V2 L2 (X2 T2)) V2b
        - S V C , (L2 V2 (S2 X2) / S2 V2 L2 X2) V2b T2
    deducing-the-past.5:
      say: S mägironijad=mountaineer+PLURAL | V võisid=may+PAST@past-deduction-with(võisid) | M raske=difficult maastiku=terrain tõttu=because-of:tõttu | Vb tagasi=turn-back+PART pöörduda=turn-back .
      also:
        - S V Vb M / M V S Vb
        - mägironijad võisid raske maastiku tõttu pöörduda tagasi.
        - mägironijad võisid pöörduda tagasi raske maastiku tõttu.
    story.1:
      say: S Mia=mia | V leidis=find+PAST | P oma=own>her stuudio=studio ukse=door tagant=behind+from>at | O kannikesekimbu=violet+bouquet , | L2 aga=but | S2 sedelit=note | V2 ei=not olnud=exist+PAST .
      clauses: 2=main
    story.2:
      say: X küllap=probably:küllap>must-deduction | V jättis=leave-behind+PAST | S mõni=some uje=timid austaja=admirer | O need=they:need | R sulle=you+for | L2 ja=and | V2 jooksis=run-away+PAST | V2b ära=run-away+PART .
      clauses: 2=main
    story.3:
      say: L2 kui=if | S2 ma=i | V2 oleksin=be+CONDITIONAL | T2 õigel_ajal=on-time | P2 tööle=work-noun+to | V2b tulnud=come , | V teaksin=know+CONDITIONAL | S ma=i , | C3 kes=who | S3 see=it | V3 on=be .
      clauses: 3=O
    story.4:
      say: S nad=they | V mõistatasid=speculate+PAST | T kogu=whole>all päeva=day , | L2 kuni=until | V2@verb-before-new-subject sisse_tormas=rush-in+PAST | S2@new-subject-last Omar=omar , | S3 kes=RELATIVE | V3 otsis=look-for+PAST | O3 Sarale=sara+for mõeldud=think:mõtlema+PARTICIPLE>for kingitust=gift .
      clauses: 3=in-S2
    story.5:
      say: X ilmselt=probably:ilmselt>must-deduction | V jätsin=leave-behind+PAST | S ma=i | O lilled=flower+PLURAL | P siia=here:siia , | L2 kui=when-link>while | O2 kingapaela=shoelace | V2@verb-last-after(kui) sidusin=tie+PAST+i !
  questions:
    - Kellele olid lilled tegelikult mõeldud? | Sarale. | Miale. | Niinale.
    - Miks Omar ilmselt lilled käest pani? | Et kingapaela siduda. | Et telefonile vastata. | Et võtmeid otsida.

saying-it-briefly:
  title: Lühidalt öeldes
  patterns:
    act-after-act:
      name: Ühe tegevuse sidumine järgmisega
      shape:
        - V+nud O , V S …
        - olles Vb+nud … , V S …
      notes: after-with(-nud) shared-subject verb-first-after-clause
      forms: kui nad olid kogunud → kogunud, olles kogunud
    accompanying-circumstance:
      name: Samal ajal toimuva lisamine
      shape:
        - S V … , V+des O
        - S V … , S C
      notes: accompanying-with(-des) shared-subject
      forms:
        - pigistada → pigistades
        - meenutada → meenutades
  sentences:
    act-after-act.1:
      say: V2@infinitive-first uurinud=scrutinize+PARTICIPLE@after-with(-nud) | V2b läbi=scrutinize+PART | O2 lepingu=contract+GENITIVE iga=every lehekülje=page , | V kirjutas=sign:alla_kirjutama+PAST | S proua_Novak=ms-novak | O sellele=it | T lõpuks=finally | Vb alla=sign:alla_kirjutama+PART .
      also:
        - (V2 (V2b O2) / O2 V2b V2) , V S (O T) Vb
        - S , V2 (V2b O2) , V (O T) Vb
        - O2 V2b V2 S V (O T) Vb / V2 (V2b O2) , V S T Vb O
      not: uurinud > uurima / uurida / uurib @form-needed(PARTICIPLE)
    act-after-act.2:
      say: V2@infinitive-first olles=be+CONVERB@shared-subject | P2 Kanadas=canada+in | V2b üles_kasvanud=grow-up+PARTICIPLE , | V olen=be | S [ ma=i ] | C harjunud=accustomed | M pikkade=long külmade=cold talvedega=winter+PLURAL+with .
      also:
        - V2 (P2 V2b) , V S (C M) / S V (C M) , V2 (P2 V2b)
        - olles Kanadas üles kasvanud, olen ma harjunud külmade pikkade talvedega.
        - P2 V2b V2 , V S (C M)
        - P2 V2b , V S (C M) ~V2
        - olles Kanadas üles kasvanud, olen ma külmade pikkade talvedega harjunud.
        - olles üles kasvanud Kanadas, olen ma harjunud külmade pikkade talvedega.
        - Kanadas üles kasvanud, olen ma harjunud külmade pikkade talvedega.
      not: olles > olema / olla / omades @form-of-word(olema,olles)
    act-after-act.3:
      say: T pärast=after@after-with(pärast) köögi=kitchen+GENITIVE renoveerimist=renovate+VERBAL_NOUN | V ei=not jäänud=remain+PAST | E meil=we+ADESSIVE | M uue=new mööbli=furniture jaoks=for | S raha=money .
      also: (T V E / E V T) (M S) / E V (M S) T / T E (M S) V
    act-after-act.4:
      say: V2@infinitive-first kogunud=collect+PARTICIPLE@after-with(-nud) | O2 piisavalt=enough proove=specimen+PLURAL , | V naasid=return:naasma+PAST | S teadlased=researcher+PLURAL | P laborisse=laboratory+to .
      also:
        - O2 V2 , V S P / S , V2 O2 , V P / S V P , V2 O2
        - O2 V2 S V P / S , O2 V2 , V P
      not: kogunud > koguma / koguda / koguvad @form-needed(PARTICIPLE)
    act-after-act.5:
      say: V2@infinitive-first olles=be+CONVERB@shared-subject | T2 kord=once:kord | V2b petta=cheat-swindle saanud=get+PARTICIPLE>PASSIVE , | V on=be | S Tom=tom | T nüüd=now | M ebatavaliselt=unusually odavate=cheap pakkumiste=offer-noun+PLURAL suhtes=about:suhtes | C ettevaatlik=wary .
      also:
        - V2 (T2 V2b) , V S (T (M C) / M T C) / S , V2 T2 V2b , V T (M C) / S V T (M C) , V2 T2 V2b
        - T2 V2b , V S T (M C) ~V2
        - T2 V2b S V T (M C) ~V2
        - saanud kord petta, on Tom nüüd ebatavaliselt odavate pakkumiste suhtes ettevaatlik.
        - olles kord saanud petta, on Tom nüüd ebatavaliselt odavate pakkumiste suhtes ettevaatlik.
    accompanying-circumstance.1:
      say: S Leo=leo | V jooksis=run+PAST | P mööda=along perrooni=platform , | V2@infinitive-first pigistades=clutch+CONVERB@accompanying-with(-des) | P2 ühes=one käes=hand+in | O2 [ oma=own>his ] piletit=ticket .
      also:
        - S V P , (V2 (P2 O2) / (P2 O2) V2) / (V2 (P2 O2) , / (P2 O2) V2) V S P / S V (P2 O2) V2 P
        - Leo jooksis perrooni mööda, pigistades ühes käes oma piletit.
        - Leo jooksis perrooni mööda, pigistades oma piletit ühes käes.
      not: pigistades > pigistama / pigistada / pigistav @accompanying-with(-des)
    accompanying-circumstance.2:
      say: S [ me=we ] | V ootasime=wait+PAST | O viimast=last bussi=bus , | S2 sõrmed=finger+PLURAL | M2 külmast=cold-noun+from>because-of | C2 tuimad=numb .
      notes: no-verb-be
      also: S2 M2 C2 , V S O / S V O , S2 C2 M2 / S V , S2 M2 C2 , O
    accompanying-circumstance.3:
      say: S kaks=two eakat=elderly sõpra=friend | V istusid=sit+PAST | P aias=garden+in , | V2@infinitive-first meenutades=reminisce+CONVERB@accompanying-with(-des) | O2 [ oma=own>their ] noorust=youth .
      also: S V (P O2-V2) / P V S , V2 O2 / (O2 V2 / V2 O2 ,) V S P
      not: meenutades > meenutada / meenutav / meenutamine @accompanying-with(-des)
    accompanying-circumstance.4:
      say: S ma=i | V ei=not suuda=can:suutma | O tööle=work-noun+on | Vb keskenduda=concentrate , | L2 kui=when-link>with@accompanying-with(kui) | S2 autod=car+PLURAL | P2 akna=window taga=behind>outside-of | V2@verb-last-after(kui) tuututavad=honk .
      also:
        - S V (O Vb) , L2 (S2 P2 V2 / S2 V2 P2 / P2 (S2 V2)) / L2 (S2 (P2 V2) / P2 (S2 V2)) , V S (O Vb)
        - O V S Vb , L2 (S2 P2) V2
    accompanying-circumstance.5:
      say: S reisijad=passenger+PLURAL | V lahkusid=leave+PAST | P umbsest=stuffy rongist=train+from , | V2@infinitive-first torisedes=grumble+CONVERB@accompanying-with(-des) | M2 pika=long hilinemise=delay:hilinemine üle=about:üle .
      also: S V (P M2-V2) / (M2 V2 / V2 M2 ,) V S P
      not: torisedes > toriseda / torisev / torisemine @accompanying-with(-des)
    story.1:
      say: V2@infinitive-first sulgenud=close+PARTICIPLE | O2 restorani=restaurant | T2 ööseks=night+for , | V kuulis=hear+PAST | S Tom=tom | P kastide=box+PLURAL vahel=between>among | O midagi=something | Vb krabistamas=rustle .
    story.2:
      say: S ta=he | V hiilis=creep+PAST | P krabina=noise:krabin poole=toward , | S2 süda=heart | V2 pekslemas=pound-beat | L3 ja=and | S3 pann=frying-pan | P3 käes=hand+in .
      clauses: 3=beside-2
    story.3:
      say: M varga=thief asemel=instead-of | V leidis=find+PAST | S ta=he | O hulkuva=stray kassipoja=kitten | O2 leivatükki=bread+piece | V2@infinitive-last närimas=gnaw .
    story.4:
      say: V2@infinitive-first söönud=eat+PARTICIPLE | V2b ära=eat+PART | O2 Tomi=tom+GENITIVE parima=good+SUPERLATIVE kala=fish , | V jäi=fall-asleep+PAST | S väike=small külaline=guest | P tema=his mütsi=hat sees=in | Vb magama=fall-asleep+PART .
    story.5:
      say: S tilluke=tiny gurmaan=gourmet | V einestab=dine | P seal=there | T nüüd=now | Tb igal=every õhtul=evening | L2 ega=nor>and+not | V2 ole=PERFECT | T2 kunagi=ever>never | O2 arvet=bill | V2b maksnud=pay .
      clauses: 2=main
  questions:
    - Kes krabistas? | Kassipoeg. | Varas. | Siil.
    - Kus külaline magama jäi? | Tomi mütsi sees. | Kastis. | Pannil.

reports:
  title: Aruanded
  patterns:
    naming-an-action:
      name: Tegevusest rääkimine nimisõna abil
      shape: … V+mine V O
      notes: action-as-noun-with(-mine) form-needed(GENITIVE)
      forms:
        - silda restaureerima → silla restaureerimine
        - teatrit lammutama → teatri lammutamine
    formal-links:
      name: Mõtete ametlik sidumine
      shape:
        - M tõttu V S …
        - vastavalt M+le V S …
        - S V seoses M+ga
      notes: formal-link-with(tõttu) formal-link-with(vastavalt) formal-link-with(seoses)
  sentences:
    naming-an-action.1:
      say: S vana=old silla=bridge+GENITIVE restaureerimine=restoration@action-as-noun-with(-mine) | V võtab=take-time | O [ aega=time>take-time ] | T vähemalt=at-least kaks=two aastat=year .
      also: S V T O / T V (O S)
      not: silla restaureerimine > sild restaureerimine @form-needed(GENITIVE) / restaureerimine silla @word-before-word(silla,restaureerimine) / silla restaureerima @action-as-noun-with(-mine)
    naming-an-action.2:
      say: S teatri=theater+GENITIVE lammutamine=demolition@action-as-noun-with(-mine) | V kutsus=provoke+PAST | Vb esile=provoke+PART | O kohalike=local elanike=resident+PLURAL+GENITIVE kaebuste=complaint+PLURAL+GENITIVE laine=wave .
      also: O V Vb S / S V O Vb
      not: teatri lammutamine > teater lammutamine / teatrit lammutamine @form-needed(GENITIVE) / teatri lammutama @action-as-noun-with(-mine)
    naming-an-action.3:
      say: S seadmete=equipment+GENITIVE korrapärane=regular kontrollimine=inspection:kontrollimine@action-as-noun-with(-mine) | V vähendab=reduce | M oluliselt=substantially | O õnnetuse=accident+GENITIVE tõenäosust=likelihood .
      also:
        - S V O M / O V M S
        - korrapärane seadmete kontrollimine vähendab oluliselt õnnetuse tõenäosust.
        - korrapärane seadmete kontrollimine vähendab õnnetuse tõenäosust oluliselt.
    naming-an-action.4:
      say: S meie=our koostöö=collaboration ülikooliga=university+with | V viis=lead-to+PAST | O uue=new liigi=species+GENITIVE avastamiseni=discovery:avastamine+TERMINATIVE@action-as-noun-with(-mine) .
      also: O V S
      not: avastamiseni > avastamine @verb-takes-case(viima,TERMINATIVE) / avastada / avastama @action-as-noun-with(-mine)
    naming-an-action.5:
      say: S praamiühenduse=ferry+service-transport+GENITIVE peatamine=suspension@action-as-noun-with(-mine) | V on=PERFECT | Vb jätnud=leave-in-state | O mitu=several>a-few küla=village | C täiesti=completely eraldatuks=isolated+TRANSLATIVE .
      also: S V O (C Vb)
    formal-links.1:
      say: M konstruktsioonikahjustusi=structural+damage+PLURAL arvestades=in-view-of@formal-link-with(arvestades) | V jääb=remain | S raamatukogu=library | T määramata_ajaks=indefinitely | C suletuks=closed+TRANSLATIVE .
      also:
        - (M V S / S V M) (T C) / S V (T C) M
        - arvestades konstruktsioonikahjustusi, jääb raamatukogu määramata ajaks suletuks.
        - arvestades konstruktsioonikahjustusi, jääb raamatukogu suletuks määramata ajaks.
        - raamatukogu jääb määramata ajaks suletuks, arvestades konstruktsioonikahjustusi.
    formal-links.2:
      say: S [ ma=i ] | V kirjutan=write | M seoses=with-regard-to@formal-link-with(seoses) arvega=invoice+COMITATIVE , | O2 mille=RELATIVE | S2 [ te=you:teie+POLITE ] | T2 eelmisel=last-previous nädalal=week | V2@verb-last-after(mille) saatsite=send+PAST .
      clauses: 2=in-M
      also:
        - S V M , O2 S2 V2 T2
        - ma kirjutan arvega seoses, mille te eelmisel nädalal saatsite.
        - ma kirjutan arvega seoses, mille te saatsite eelmisel nädalal.
      not: arvega > arve / arvele / arvest @preposition-takes-case(seoses,COMITATIVE)
    formal-links.3:
      say: M tehnilise=technical rikke=malfunction+GENITIVE tõttu=owing-to@formal-link-with(tõttu) | V pidime=must+PAST | S [ me=we ] | O teie=your:teie vastuvõtuaja=appointment | Vb edasi=postpone+PART lükkama=postpone .
      also: M V S Vb O / S V (M O Vb) / O V S M Vb
      not: rikke tõttu > tõttu rikke @word-after-noun(tõttu) / rike tõttu / riket tõttu @postposition-takes-case(tõttu,GENITIVE)
    formal-links.4:
      say: M vastavalt=in-accordance-with@formal-link-with(vastavalt) uutele=new reeglitele=rule+PLURAL+ALLATIVE | V peavad=must | S kõik=all taotlejad=applicant+PLURAL | Vb täitma=meet-satisfy:täitma | O samu=same kriteeriume=criterion+PLURAL .
      also:
        - (M V S / S V M) (Vb O) / S V Vb O M
        - uutele reeglitele vastavalt peavad kõik taotlejad täitma samu kriteeriume.
        - uutele reeglitele vastavalt peavad kõik taotlejad samu kriteeriume täitma.
        - kõik taotlejad peavad uutele reeglitele vastavalt täitma samu kriteeriume.
      not: uutele reeglitele > uued reeglid / uute reeglite / uusi reegleid @preposition-takes-case(vastavalt,ALLATIVE)
    formal-links.5:
      say: M maksumuse=cost-noun+GENITIVE poolest=in-terms-of@formal-link-with(poolest) | V on=be | S erinevus=difference kahe=two variandi=option vahel=between | C tühine=negligible .
      also:
        - S V (M C)
        - maksumuse poolest on kahe variandi vahel tühine erinevus.
        - maksumuse poolest on kahe variandi vahel erinevus tühine.
        - maksumuse poolest on kahe variandi erinevus tühine.
        - kahe variandi erinevus on maksumuse poolest tühine.
        - kahe variandi vahel on maksumuse poolest tühine erinevus.
        - kahe variandi vahel on erinevus maksumuse poolest tühine.
    story.1:
      say: S Niina=nina+GENITIVE aruanne=report | V näitas=show+PAST , | L2 et=that-clause | S2 loodusliku=wild:looduslik taimestiku=vegetation eemaldamine=removal | V2 on=be | E2 linna=town+GENITIVE mesilastele=bee+PLURAL+to | C2 kahjulik=detrimental .
      clauses: 2=O
    story.2:
      say: M neid=this+PLURAL tulemusi=result+PLURAL arvestades=in-view-of | V soovitan=recommend+i | Vb rajada=create:rajama | O niidu=meadow , | P2 kus=where-link | S2 niidulilled=wildflower+PLURAL | V2 saaksid=can+CONDITIONAL | V2b õitseda=flourish .
      clauses: 2=in-O
    story.3:
      say: M rahaliste=financial piirangute=constraint+PLURAL tõttu=owing-to | V sai=can+PAST | S linn=town | Vb pakkuda=offer | O ainult=only auhinda=prize | R aiale=garden+for , | P2 kus=where-link | V2 on=exist | S2 kõige=most rohkem=more mesilasi=bee+PLURAL .
      clauses: 2=in-R
    story.4:
      say: T pärast=after neljakümne=forty aia=garden süstemaatilist=methodical ülevaatust=inspection | V teatasid=announce+PAST | S kohtunikud=judge-contest+PLURAL | O oma=own>their otsuse=decision .
    story.5:
      say: S võitja=winner | V oli=be+PAST | C Omar=omar , | S2 kes=RELATIVE | V2 oli=PAST_PERFECT | T2 aprillist=april saadik=since | X2 lihtsalt=simply | V2b unustanud=forget | O2@object-after-verb muru=grass | V2c niita=cut:niitma .
      clauses: 2=in-C
  questions:
    - Miks linn niitu ei rajanud? | Raha ei jätkunud. | Maad ei jätkunud. | Aruandes kaheldi.
    - Miks Omar võitis? | Ta polnud muru niitnud. | Ta oli roose istutanud. | Ta oli mesilasi ostnud.

careful-claims:
  title: Ettevaatlikud väited
  patterns:
    tendencies-and-appearances:
      name: Kalduvuste ja muljete kirjeldamine
      shape:
        - S kipub Vb+ma
        - S näib Vb+vat O
      notes: tendency-with(kippuma) tendency-with(kalduma) seeming-with(näima)
      forms: ravim leevendab → ravim näib leevendavat
    partial-denial:
      name: Osaline eitamine
      shape:
        - S ei ole tingimata C
        - mitte kõik ei ole C
        - asi pole selles , et …
      notes: partial-denial-with(ei_ole_tingimata) partial-denial-with(mitte_kõik)
  sentences:
    tendencies-and-appearances.1:
      say: S istuva=sedentary tööga=job+with inimesed=people | V kipuvad=tend:kippuma@tendency-with(kippuma) | Vb kannatama=suffer | M seljavalu=back-body+pain ja=and väsimuse=fatigue all=under>from .
      also:
        - S V M Vb / M V Vb S
        - istuva tööga inimesed kipuvad kannatama väsimuse ja seljavalu all.
        - istuva tööga inimesed kipuvad väsimuse ja seljavalu all kannatama.
      not: kannatama > kannatada / kannata @fixed-pair(kippuma,-ma) / kannatavad @one-verb-changes
    tendencies-and-appearances.2:
      say: S uus=new ravim=medicine | V näib=seem:näima@seeming-with(näima) | Vb leevendavat=alleviate | O valu=pain | M [ ilma=without ] tõsiseid=serious kõrvaltoimeid=side-effect+PLURAL põhjustamata=cause+without .
      also:
        - S V (O Vb M)
        - uus ravim näib leevendavat valu, põhjustamata tõsiseid kõrvaltoimeid.
        - uus ravim näib valu leevendavat, põhjustamata tõsiseid kõrvaltoimeid.
      not: leevendavat > leevendab / leevendama / leevendada @fixed-pair(näima,-vat)
    tendencies-and-appearances.3:
      say: S [ ma=i ] | V kaldun=tend@tendency-with(kalduma) | Vb usaldama=trust | O [ oma=own>my ] sisetunnet=intuition , | L2 kui=when-link | V2 pean=must+i | M2 kiiresti=quickly | V2b otsustama=decide .
      also: S V (Vb O) , L2 (V2 (M2 V2b) / M2 V2b V2) / V (Vb O) , L2 S V2 (M2 V2b) / L2 V2 (M2 V2b) , V S (Vb O) / L2 S V2 (M2 V2b) , V (Vb O)
    tendencies-and-appearances.4:
      say: S see=this maal=painting | V näib=seem:näima@seeming-with(näima) | Vb kujutavat=portray | O põllult=field+from naasvat=return:naasma+PARTICIPLE talupojaperet=peasant+family .
      also: S V O Vb
      not: kujutavat > kujutab / kujutama / kujutada @fixed-pair(näima,-vat)
    tendencies-and-appearances.5:
      say: S õpilased=student:õpilane+PLURAL | V kipuvad=tend:kippuma>be+likely@tendency-with(kippuma) | M rohkem=more | Vb unistama=daydream , | L2 kui=when-link | S2 tunnid=lesson+PLURAL | V2 on=be | C2 pikad=long ja=and üksluised=monotonous .
      also:
        - S V Vb M , L2 S2 V2 C2 / L2 S2 V2 C2 , V S (M Vb)
        - õpilased kipuvad rohkem unistama, kui tunnid on üksluised ja pikad.
        - kui tunnid on üksluised ja pikad, kipuvad õpilased rohkem unistama.
    partial-denial.1:
      say: S kallid=expensive materjalid=material+PLURAL | V ei=not ole=be | X tingimata=necessarily@partial-denial-with(ei_ole_tingimata) | C vastupidavamad=durable+COMPARATIVE | M kui=than odavad=cheap .
      not: ei ole tingimata > ei on tingimata @plain-verb-with(ei) / mitte on tingimata @negation-with(ei) / on ei tingimata @negation-before-verb
    partial-denial.2:
      say: S asi=matter | V pole=not+be@partial-denial-with(asi_pole_selles) | C selles=it+in , | L2 et=that-clause | S2 [ ma=i ] | V2 oleksin=be+CONDITIONAL | C2 küüniline=cynical , | S3 [ ma=i ] | V3 vajan=need | X3 lihtsalt=simply | O3 usutavaid=credible tõendeid=evidence .
      clauses: 3=main
      also: S V C , L2 S2 (V2 C2) , (S3 (V3 X3) / X3 S3 V3) O3
    partial-denial.3:
      say: S [ mitte=not:mitte@partial-denial-with(mitte_kõik) ] kõik=everything , | O2 mida=RELATIVE | S2 ettevõte=company | V2 võib=can:võima | M2 seaduslikult=legally | V2b teha=do , | V ei=not ole=be | C eetiline=ethical .
      clauses: 2=in-S
      also:
        - S , O2 S2 (V2 V2b M2 / M2 (V2b V2)) , V C
        - S , O2 S2 M2 V2 V2b , V C / C V S , O2 S2 V2 M2 V2b
      not: mitte kõik > ei kõik / ära kõik @negation-with(mitte) / kõik mitte @word-before-word(mitte,kõik)
    partial-denial.4:
      say: S me=we | V ei=not ole=be | M päris=entirely:päris@partial-denial-with(ei_ole_päris) | C veendunud=convinced , | L2 et=that-clause | S2 eelised=advantage+PLURAL | V2 kaaluvad=outweigh | O2 puudused=drawback+PLURAL | V2b üles=outweigh+PART .
      clauses: 2=O
      also: (S V M C / M C S V) , L2 S2 (V2 (O2 V2b) / O2 V2b V2)
    partial-denial.5:
      say: S kõige=most asjatundlikumad=knowledgeable eksperdid=expert+PLURAL | V ei=not ole=be | T alati=always@partial-denial-with(ei_ole_alati) | C parimad=good+SUPERLATIVE õpetajad=teacher+PLURAL .
      also: T V S C / C V T S
      not: ei ole alati > ei on alati @plain-verb-with(ei) / on ei alati @negation-before-verb / mitte on alati @negation-with(ei)
    story.1:
      say: M ärevalt=apprehensive+ADVERBIAL | V küsis=ask+PAST>ask-request | S Leo=leo | R Saralt=sara+from | O ausat=candid arvamust=opinion oma=own>his romaani=novel esimese=first peatüki=chapter kohta=about .
    story.2:
      say: S asi=matter | V pole=not+be | C selles=it+in , | L2 et=that-clause | S2 peatükk=chapter | V2 oleks=be+CONDITIONAL | C2 halb=bad , | L3 aga=but | S3 su=your kangelanna=heroine | V3 kipub=tend:kippuma | V3b olema=be | C3 kohutavalt=terribly sarkastiline=sarcastic .
      clauses: 3=main
    story.3:
      say: S see=that | V ei=not ole=be | X tingimata=necessarily | C puudus=flaw , | L2 sest=because | S2 ta=she | V2 päästab=save | X2@adverb-after-verb ka=also | T2 iga=every päev=day | O2 elusid=life+PLURAL .
    story.4:
      say: S Sara=sara | V luges=read+PAST | Vb edasi=ahead:edasi>continue | L2 ja=and | V2 avastas=discover+PAST , | L3 et=that-clause | E3 kangelannal=heroine+ADESSIVE | V3 on=be>have | S3 kitarri=guitar mängiv=play-music+PARTICIPLE hajameelne=forgetful abikaasa=husband .
      clauses: 2=main 3=O2
    story.5:
      say: X järele_mõeldes=on-reflection | V näib=seem:näima | S ta=she | Vb olevat=be | C väga=very terane=perceptive ja=and tohutu=immense kannatlikkusega=patience+with naine=woman .
  questions:
    - Mida Sara alguses kritiseerib? | Kangelanna sarkasmi. | Aeglast sündmustikku. | Pikki kirjeldusi.
    - Miks Sara meelt muudab? | Ta tunneb iseenda ära. | Leo kirjutab peatüki ümber. | Omar kiidab raamatut.

negotiating:
  title: Läbirääkimised
  patterns:
    setting-terms:
      name: Kokkuleppe tingimuste seadmine
      shape:
        - S V O tingimusel , et S V …
        - S V O eeldusel , et S V …
      notes: provided-with(tingimusel) provided-with(eeldusel) fixed-pair(tingimusel,et)
    taking-precautions:
      name: Ettevaatusabinõud
      shape:
        - V O juhuks , kui S V+ks
        - S V … , muidu V S …
      notes: in-case-with(juhuks_kui) otherwise-with(muidu) linker-takes-first-place(muidu)
  sentences:
    setting-terms.1:
      say: S [ me=we ] | V allkirjastame=sign | O lepingu=contract | M tingimusel=on-condition-that@provided-with(tingimusel) , | L2 et=that-clause | S2 [ te=you:teie+POLITE ] | V2 parandate=repair | O2 torustiku=plumbing | V2b [ ära=repair+PART ] .
      also: (S V O / O V S) M , L2 S2 (V2 (O2 V2b) / O2 V2b V2) / M , L2 S2 (V2 (O2 V2b) / O2 V2b V2) , V S O
      not: tingimusel > tingimus / tingimuses / tingimusele @form-of-word(tingimus,tingimusel)
    setting-terms.2:
      say: S [ ma=i ] | V vahetan=swap | M sinuga=you+with | O töövahetust=shift:töövahetus | Mb eeldusel=provided-that@provided-with(eeldusel) , | L2 et=that-clause | S2 [ sa=you ] | V2 teatad=tell:teatama | R2@detail-between-verbs juhatajale=manager+to | V2b ette=beforehand .
      also: S V (M O) Mb , L2 S2 (V2 (R2 V2b) / R2 V2b V2) / Mb , L2 S2 (V2 R2 V2b / R2 V2b V2) , V S (M O)
    setting-terms.3:
      say: S külastajad=visitor+PLURAL | V tohivad=may-allowed | P laborisse=laboratory+into | Vb siseneda=enter | M tingimusel=on-condition-that@provided-with(tingimusel) , | L2 et=that-clause | S2 [ nad=they ] | V2 järgivad=comply | O2 ohutusreegleid=safety+rule+PLURAL .
      also: (S V (P Vb) / P V S Vb) M , L2 S2 (V2 O2) / M , L2 S2 V2 O2 , V S (P Vb)
      not: et > mis / kas / sest @fixed-pair(tingimusel,et)
    setting-terms.4:
      say: S ta=she | V pärandas=bequeath+PAST | O [ oma=own>her ] maja=house | R linnale=town+to | M tingimusel=on-condition-that@provided-with(tingimusel) , | L2 et=that-clause | A2@topic-first sellest=it+ELATIVE | V2 saab=become | S2@new-subject-last raamatukogu=library .
      also:
        - (S V R O / O V S R) M , L2 A2 V2 S2
        - M , L2 A2 V2 S2 , V S (O R)
    setting-terms.5:
      say: S pank=bank | V rahastab=finance-verb | O projekti=project | M eeldusel=provided-that@provided-with(eeldusel) , | L2 et=that-clause | O2@topic-first [ selle=it üle=over:üle ] | V2 teeb_järelevalvet=oversee:järelevalvet_tegema | S2@new-subject-last kogenud=experienced insener=engineer .
      also: S V O M , L2 S2 (V2 O2) / M , L2 (O2 V2 S2 / S2 V2 O2) , V S O
      not: eeldusel > eeldus / eelduses / eeldusele @form-of-word(eeldus,eeldusel)
    taking-precautions.1:
      say: V hoidke=keep+IMPERATIVE | O lepingu=agreement+GENITIVE koopia=copy:koopia | Vb alles=keep+PART | M juhuks=case:juht+for>in-case@in-case-with(juhuks_kui) , | L2 kui=if>in-case | S2 töövõtja=contractor | V2 peaks=should>may | V2b ümber_mõtlema=change-mind .
      also: V (O Vb) M , L2 S2 (V2 V2b) / M , L2 S2 (V2 V2b) , V (O Vb)
      not: juhuks > juht / juhus / juhuni @in-case-with(juhuks_kui)
    taking-precautions.2:
      say: S [ me=we ] | V peame=must | O broneeringu=booking | T täna=today | Vb kinnitama=confirm , | L2 muidu=otherwise@otherwise-with(muidu) | V2 jääme=forfeit+we | O2 tagatisrahast=deposit+ELATIVE | V2b ilma=forfeit+PART .
      clauses: 2=main
      also: (S V (O T Vb) / T V S (O Vb) / O V S (T Vb)) , L2 V2 (O2 V2b) / V (O T Vb) , L2 V2 S (O2 V2b)
      not: muidu > muidu et @word-not-needed(et) / muud / muu @otherwise-with(muidu)
    taking-precautions.3:
      say: S [ ma=i ] | V tõin=bring+PAST | Vb [ kaasa=bring+PART ] | O mõned=a-few näidised=sample+PLURAL | M juhuks=case:juht+for>in-case@in-case-with(juhuks_kui) , | L2 kui=if>in-case | S2 kliendid=client+PLURAL | V2 tahavad=want | O2 värve=color+PLURAL | V2b võrrelda=compare .
      also: S V (Vb O) M , L2 S2 (V2 (O2 V2b) / O2 V2b V2) / M , L2 S2 (V2 (O2 V2b) / O2 V2b V2) , V S (Vb O)
    taking-precautions.4:
      say: P sellel=this turul=market+at | V pead=must | S [ sa=you ] | Vb tingima=haggle , | L2 muidu=otherwise@otherwise-with(muidu) | V2 maksad=pay+you | M2 kaks_korda=twice rohkem=more>much .
      clauses: 2=main
      also:
        - S V (P Vb) , L2 V2 M2 / (P V Vb / V P Vb) , L2 V2 S M2
        - P S V Vb , L2 V2 M2
      not: muidu > muidu et @word-not-needed(et) / muu / ega @otherwise-with(muidu)
    taking-precautions.5:
      say: X [ palun=please ] | V sõnastage=formulate+IMPERATIVE | O [ oma=own>your ] nõuded=requirement+PLURAL | M selgelt=clearly , | L2 muidu=otherwise@otherwise-with(muidu) | V2 tekib=arise>exist | T2 algusest_peale=outset+from | S2@new-subject-last arusaamatusi=misunderstanding+PLURAL .
      clauses: 2=main
      also: ((X V) (O M) / V O X M) , L2 V2 (T2 S2)
    story.1:
      say: S Mia=mia | V tahtis=want+PAST | Vb üürida=rent-verb | O härra_Silva=mr-silva+GENITIVE tühja=empty töökoda=workshop , | L2 aga=but | V2 kartis=fear-verb+PAST , | L3 et=that-clause | S3 hind=price | V3 käib=go:käima>be | C3 üle_jõu=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S ta=she | V valmistas=prepare+PAST | Vb ette=prepare+PART | O põhjaliku=elaborate kõne=speech | M juhuks=case:juht+for>in-case , | L2 kui=if>in-case | V2 peaks=must+CONDITIONAL | M2 temaga=he+with | V2b tingima=haggle .
    story.3:
      say: S te=you:teie+POLITE | V võite=may-allowed:võima | O seda=it | M tasuta=for-free | Vb kasutada=use | Mb tingimusel=on-condition-that , | L2 et=that-clause | V2 joote=drink+you | T2 pühapäeviti=sunday+every | M2 minuga=i+with | O2 teed=tea .
    story.4:
      say: S te=you:teie+POLITE | V peate=must | Vb lubama=let | E@doer-after-verb mul=i+ADESSIVE | O koogi=cake | Vc tuua=bring , | L2 muidu=otherwise | V2 ei=not saa=can | S2 ma=i | O2 teie=your:teie pakkumist=offer-noun | V2b vastu_võtta=accept .
      clauses: 2=main
    story.5:
      say: A@topic-first nende=their pühapäevasest=sunday teejoomisest=tea+drink+ELATIVE | V sai=become+PAST | S ainus=only-adj kohtumine=appointment:kohtumine , | P2 kuhu=where-link:kuhu | S2 Mia=mia | T2 kunagi=ever>never | V2@verb-last-after(kuhu) ei=not hilinenud=late:hilinema+PAST .
      clauses: 2=in-S
  questions:
    - Mida härra Silva vastutasuks tahab? | Pühapäeviti seltsi. | Abi aias. | Väikest üüri.
    - Mida Mia kindlasti teha tahab? | Koogi tuua. | Seinad värvida. | Lepingu sõlmida.

drama:
  title: Draama
  patterns:
    instant-succession:
      name: Üks sündmus kohe teise järel
      shape: vaevalt oli S Vb+nud , kui S V+s
      notes: as-soon-as-with(vaevalt_…_kui) earlier-past-with(oli_…-nud) verb-second
    not-until-then:
      name: Rõhutamine, kui hilja midagi juhtub
      shape:
        - alles siis , kui S V , V S …
        - alles pärast … V S …
      notes: only-after-with(alles) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: T@emphasis-first vaevalt=no-sooner@as-soon-as-with(vaevalt_…_kui) | V olime=PAST_PERFECT | S [ me=we ] | P kanuusse=canoe+into | Vb roninud=climb , | L2 kui=when-link>than | S2 see=it | V2 hakkas=begin+PAST | V2b uppuma=sink-verb .
      also:
        - (T V S / S V T) (P Vb) , L2 S2 (V2 V2b)
        - S V P T Vb , L2 S2 (V2 V2b)
      not: kui > et / nagu / millal @fixed-pair(vaevalt,kui)
    instant-succession.2:
      say: T@emphasis-first vaevalt=no-sooner@as-soon-as-with(vaevalt_…_kui) | V oli=PAST_PERFECT | S torm=storm | P linna=town+to | Vb jõudnud=reach , | L2 kui=when-link>than | S2 tuled=light-lamp+PLURAL | V2 hakkasid=begin+PAST | V2b vilkuma=flicker .
      also:
        - (T V S / S V T) (P Vb) , L2 S2 (V2 V2b)
        - (T V S / S V T) (P Vb) , L2 V2 (S2 V2b)
        - vaevalt jõudis torm linna, kui tuled hakkasid vilkuma.
        - vaevalt jõudis torm linna, kui tuled vilkuma hakkasid.
        - S V P T Vb , L2 S2 (V2 V2b)
      not: jõudnud > jõudis / jõudma / jõuda @auxiliary-forms-tense(olema,PAST_PERFECT)
    instant-succession.3:
      say: T@emphasis-first vaevalt=hardly@as-soon-as-with(vaevalt_…_kui) | V olin=PAST_PERFECT | S [ ma=i ] | O värava=gate | Vb avanud=open , | L2 kui=when-link | O2@pronoun-early mind=i | V2 ründas=attack+PAST | S2@new-subject-last raevukas=ferocious hani=goose .
      also:
        - (T V S / S V T) (O Vb) , L2 (O2 V2 S2 / S2 (O2 V2))
        - S V O T Vb , L2 (O2 V2 S2 / S2 (O2 V2))
      not: kui > et / nagu / millal @fixed-pair(vaevalt,kui)
    instant-succession.4:
      say: T@emphasis-first vaevalt=no-sooner@as-soon-as-with(vaevalt_…_kui) | V olid=PAST_PERFECT | S nad=they | O aktsiad=share-stock+PLURAL | Vb ostnud=buy , | L2 kui=when-link>than | S2 hind=price | M2 järsult=steep+ADVERBIAL>plummet | V2@verb-last-after(kui) langes=fall:langema+PAST>plummet .
      also:
        - (T V S / S V T) (O Vb) , L2 S2 (M2 V2)
        - S V O T Vb , L2 S2 (M2 V2)
    instant-succession.5:
      say: T@emphasis-first vaevalt=barely:vaevalt@as-soon-as-with(vaevalt_…_kui) | V oli=PAST_PERFECT | S Tom=tom | O kala=fish | P lauale=table+on | Vb pannud=put , | L2 kui=when-link | S2 kass=cat | P2 selle=it kallale=on:kallale | V2@verb-last-after(kui) kargas=pounce+PAST .
      also:
        - (T V S / S V T) (O P Vb / Vb O P) , L2 S2 (P2 V2)
        - S V O T (P Vb) , L2 S2 (P2 V2)
    not-until-then.1:
      say: T@emphasis-first alles=only:alles@only-after-with(alles) pärast=after maksmist=pay+VERBAL_NOUN | V taipasin=realize+PAST | S [ ma=i ] , | C2 kui=how:kui naiivne=naive | S2 [ ma=i ] | V2 olin=PAST_PERFECT | V2b [ olnud=be ] .
      clauses: 2=O
      also:
        - (T V S / S V T) , C2 S2 (V2 V2b)
        - T S V , C2 S2 (V2 V2b)
      not: alles pärast > pärast alles @word-before-word(alles,pärast) / kuni pärast / enam pärast @only-after-with(alles)
    not-until-then.2:
      say: T@emphasis-first alles=only:alles>not+until@only-after-with(alles) [ siis=then ] , | L2 kui=when-link | S2 udu=fog | V2 hajus=clear-disperse+PAST , | V nägime=see+PAST | S [ me=we ] | O lossi=castle+GENITIVE siluetti=silhouette .
      also: (S V O / O V S) T , L2 S2 V2
      not: alles > kuni / mitte_kuni / enam @only-after-with(alles)
    not-until-then.3:
      say: T@emphasis-first alles=only:alles@only-after-with(alles) pärast=after pikka=long uurimist=investigation | V tunnistas=admit+PAST | S direktor=director | O altkäemaksu=bribe+GENITIVE võtmist=take+VERBAL_NOUN .
      also: S V (O T) / O V S T
    not-until-then.4:
      say: S need=this+PLURAL seemned=seed+PLURAL | V idanevad=sprout | T alles=only:alles>not+until@only-after-with(alles) [ siis=then ] , | L2 kui=when-link | S2 muld=soil | V2 on=be | C2 piisavalt=enough soe=warm .
      also: S V T , L2 S2 C2 V2 / T , L2 S2 (V2 C2) , V S
      not: alles > kuni / mitte_kuni / enam @only-after-with(alles)
    not-until-then.5:
      say: T@emphasis-first alles=only:alles@only-after-with(alles) [ siis=then ] , | L2 kui=when-link | S2 [ te=you-plural ] | P2 tippu=summit+to | V2@verb-last-after(kui) jõuate=reach , | V näete=see+you-plural | O kogu=whole panoraami=panorama .
      also: T , L2 S2 V2 P2 , V O / T , L2 (P2 V2) , V S2 O / (V O) T , L2 S2 (P2 V2) / (S2 V O / O V S2) T , L2 (P2 V2)
    story.1:
      say: T@emphasis-first vaevalt=no-sooner | V oli=PAST_PERFECT | S Leo=leo | P sillale=bridge+to | Vb jõudnud=reach , | L2 kui=when-link>than | V2 nägi=see+PAST+he | P2 jões=river+in | O2 väikest=small kätt=hand .
    story.2:
      say: S ta=he | V sööstis=plunge+PAST | M vaistlikult=instinctively | P jäisesse=icy vette=water+into | L2 ja=and | V2 võitles=fight+PAST | M2 raevukalt=fiercely | M2b vooluga=current-water+with .
      clauses: 2=main
    story.3:
      say: T@emphasis-first alles=only:alles siis=then , | L2 kui=when-link>after | S2 ta=he | V2 oli=PAST_PERFECT | P2 tagasi=back | V2b ujunud=swim , | V märkas=notice+PAST | S ta=he , | L3 et=that-clause | V3 oli=PAST_PERFECT päästnud=rescue | O3 suure=large nuku=doll .
      clauses: 3=O
    story.4:
      say: S olukord=situation | V tundus=seem+PAST | C naeruväärne=ludicrous , | L2 kuni=until | S2 Sara=sara+GENITIVE väike=small tütar=daughter | M2 pisarsilmil=tear+eye | P2 tema=he poole=toward | V2@verb-last-after(kuni) jooksis=run+PAST .
    story.5:
      say: S ta=she | V on=PERFECT | O seda=that nukku=doll | T kogu=whole>all päeva=day | Vb otsinud=search , | L2@linker-between-clauses nii_et=so:nii_et | S2 sa=you | V2 oled=be | T2 nüüd=now | C2 tema=her kangelane=hero:kangelane .
      clauses: 2=main
  questions:
    - Kelle või mille Leo jõest välja tõi? | Nuku. | Lapse. | Koera.
    - Kes päästmise üle kõige rohkem rõõmustas? | Sara tütar. | Tomi noorem õde. | Mia ülemus.

likeness:
  title: Sarnasus
  patterns:
    imagined-likeness:
      name: Võrdlemine kujuteldavaga
      shape:
        - S V … , nagu V+ks S …
        - S V … , justkui oleks S Vb+nud
      notes: as-if-with(nagu) verb-form-after(justkui,CONDITIONAL) verb-before-subject-after(nagu)
    drawing-a-parallel:
      name: Paralleeli tõmbamine
      shape: nii nagu S V O , V S O
      notes: just-as-with(nii_nagu) verb-first-after-clause parallel-halves
  sentences:
    imagined-likeness.1:
      say: S ta=he | V räägib=talk:rääkima | M [ oma=own>his ] kolleegidega=colleague+PLURAL+with , | L2 nagu=as-if:nagu@as-if-with(nagu) | V2@verb-before-subject-after(nagu) oleksid=be+CONDITIONAL | S2 nad=they | C2 tema=his alluvad=subordinate+PLURAL .
      also: (S V M / M V S) , L2 (V2 S2) C2
      not: oleksid > olla / olema @form-needed(CONDITIONAL) / oleksin @verb-agrees
    imagined-likeness.2:
      say: S ta=she | V naeratas=smile+PAST | M üleolevalt=smugly , | L2 justkui=as-if@as-if-with(justkui) | V2@verb-before-subject-after(justkui) oleks=be+CONDITIONAL | S2 [ ta=she ] | O2 vastust=answer-noun | T2 algusest_peale=beginning+from | V2b teadnud=know+PARTICIPLE .
      also: S V M , L2 (V2 S2) (O2 T2 V2b)
      not: teadnud > teades / teadma / teada @form-needed(PARTICIPLE)
    imagined-likeness.3:
      say: M miks=why | S [ sa=you ] | V vaatad=look | O mind=i , | L2 nagu=as-if:nagu@as-if-with(nagu) | V2@verb-before-subject-after(nagu) oleksin=be+CONDITIONAL | S2 [ ma=i ] | O2 midagi=something taktitut=insensitive | V2b öelnud=say+PARTICIPLE ?
      also: M (S (V O) / V S O) , L2 (V2 S2) (O2 V2b)
    imagined-likeness.4:
      say: S vana=old pesumasin=washing-machine | V müriseb=rumble , | L2 nagu=as-if:nagu@as-if-with(nagu) | V2@verb-before-subject-after(nagu) sõidaks=drive+CONDITIONAL>pass | S2 rong=train | P2 läbi=through köögi=kitchen .
      also: S V , L2 (V2 P2 S2 / S2 V2 P2 / P2 V2 S2)
      not: sõidaks > sõitma / sõita / sõitnud @form-needed(CONDITIONAL)
    imagined-likeness.5:
      say: S [ me=we ] | V kasutame=use | O vett=water , | L2 justkui=as-if@as-if-with(justkui) | V2@verb-before-subject-after(justkui) oleksid=be+CONDITIONAL | S2 [ meie=our ] planeedi=planet+GENITIVE ressursid=resource+PLURAL | C2 piiramatud=limitless .
      also: S V O , L2 S2 V2 C2
    drawing-a-parallel.1:
      say: L2 [ nii=thus ] nagu=just-as@just-as-with(nii_nagu) | S2 jooksja=runner | V2 vajab=need | O2 vastupidavust=stamina , | V vajab=need | S kirjanik=writer | O kannatlikkust=patience .
      also:
        - S V O , L2 S2 V2 O2
        - nagu jooksja vajab vastupidavust, nii vajab kirjanik kannatlikkust.
        - L2 (S2 O2 V2 / V2 S2 O2) , V S O
        - S V O L2 S2 O2 ~V2
        - nagu jooksja vastupidavust vajab, nii vajab kirjanik kannatlikkust.
        - nagu vajab jooksja vastupidavust, nii vajab kirjanik kannatlikkust.
      not: nagu > kuidas / mis / kas @just-as-with(nii_nagu)
    drawing-a-parallel.2:
      say: L2 [ nii=thus ] nagu=just-as@just-as-with(nii_nagu) | S2 laul=song | V2 võib=can:võima | O2 mälestusi=memory-recollection+PLURAL | V2b äratada=evoke , | V võib=can:võima | O seda=it@stand-in-word(seda) | Vb [ teha=do ] | S@new-subject-last ka=also tuttav=familiar lõhn=smell-noun .
      also:
        - L2 S2 V2 (O2 V2b) , V (O-Vb S)
        - nagu laul võib mälestusi äratada, nii võib seda teha ka tuttav lõhn.
        - nagu laul võib äratada mälestusi, nii võib seda teha ka tuttav lõhn.
        - ka tuttav lõhn võib mälestusi äratada, nii nagu laul võib seda teha.
        - nii nagu laul võib ka tuttav lõhn mälestusi äratada.
        - nagu laul võib mälestusi äratada, nii võib ka tuttav lõhn seda teha.
        - nagu laul võib äratada mälestusi, nii võib ka tuttav lõhn seda teha.
    drawing-a-parallel.3:
      say: L2 [ nii=thus ] nagu=just-as@just-as-with(nii_nagu) | S2 parasiidid=parasite+PLURAL | V2 nõrgestavad=weaken | O2 puud=tree , | V nõrgestab=weaken | S pettus=deceit | O sõprust=friendship .
      also:
        - L2 S2 O2 V2 , V S O / S V O , L2 S2 V2 O2
        - nagu parasiidid nõrgestavad puud, nii nõrgestab pettus sõprust.
        - S V O L2 S2 O2 ~V2
        - L2 V2 S2 O2 , V S O
        - nagu parasiidid puud nõrgestavad, nii nõrgestab pettus sõprust.
      not: nagu > kuidas / mis / kas @just-as-with(nii_nagu)
    drawing-a-parallel.4:
      say: L2 [ nii=thus ] nagu=just-as@just-as-with(nii_nagu) | S2 mina=i | V2 õppisin=learn+PAST | M2 [ oma=own>my ] eelkäijalt=predecessor+from , | V õpite=learn | S teie=you:teie+POLITE | M minult=i+from .
      also:
        - L2 S2 M2 V2 , V S M / S V M , L2 S2 (V2 M2)
        - nagu mina õppisin oma eelkäijalt, nii õpite teie minult.
        - nagu mina oma eelkäijalt õppisin, nii õpite teie minult.
      not: nagu > kuidas / mis / kas @just-as-with(nii_nagu)
    drawing-a-parallel.5:
      say: S lapsed=child+PLURAL | V vajavad=need>rely | M [ oma=own>their ] vanematelt=parent+PLURAL+from | O kindlustunnet=reassurance , | L2 [ nii=thus ] nagu=just-as@just-as-with(nii_nagu) | S2 taimed=plant+PLURAL | V2 [ vajavad=need>rely ] | O2 valgust=light .
      also:
        - S V O M , L2 S2 V2 O2 / L2 S2 V2 O2 , V S (M O)
        - nagu taimed vajavad valgust, nii vajavad lapsed oma vanematelt kindlustunnet.
    story.1:
      say: S Tomi=tom+GENITIVE uus=new õpilane=apprentice:õpilane | V põrnitses=stare+PAST | O oma=own>her kõrbenud=burn-intransitive+PARTICIPLE kastet=sauce , | L2 nagu=as-if:nagu | V2@verb-before-subject-after(nagu) oleks=be+CONDITIONAL | S2 maailmalõpp=world+end | C2 käes=hand+in>end-verb .
    story.2:
      say: L2 nii_nagu=just-as | S2 laps=child | V2 õpib=learn | V2b kõndima=walk | M2 kukkudes=fall+CONVERB , | V õpib=learn | S kokk=cook-noun | M vigadest=mistake+PLURAL+from .
    story.3:
      say: S ta=he | V võttis=take-out+PAST | Vb välja=take-out+PART | O täiesti=completely musta=black panni=frying-pan , | V2@infinitive-first hoides=hold+CONVERB | O2 seda=it , | L3 justkui=as-if | V3@verb-before-subject-after(justkui) oleks=be+CONDITIONAL | S3 see=it | C3 hinnaline=precious kalliskivi=gem .
      clauses: 3=under-2
    story.4:
      say: O@topic-first selle=this | V kõrvetasin=burn+PAST | S ma=i | Vb ära=burn+PART | T oma=own>my esimesel=first päeval=day kokana=cook-noun+as | L2 ja=and | S2 tuletõrjujad=firefighter+PLURAL | V2 pidid=must+PAST | T2 kaks_korda=twice | V2b kohale=come+PART tulema=come .
      clauses: 2=main
    story.5:
      say: S õpilane=apprentice:õpilane>she | V naeris=laugh+PAST | L2 ja=and | V2 alustas=begin:alustama+PAST | M2 uuesti=again | L3 ning=and:ning | T3 nüüd=now | V3 ripub=hang | P3 pliidi=stove kohal=over | S3@new-subject-last kaks=two musta=black panni=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Miks õpilane õnnetu oli? | Ta oli kastme põhja kõrvetanud. | Ta oli taldriku katki teinud. | Tom oli tema peale karjunud.
    - Kes oli vana panni ära rikkunud? | Tom. | Omar. | Niina.

degrees:
  title: Määr ja aste
  patterns:
    even-less-likely:
      name: Veel ebatõenäolisema välistamine
      shape:
        - S ei V isegi O , rääkimata X+st
        - S ei V O , ammugi …
      notes: let-alone-with(rääkimata) preposition-takes-case(rääkimata,ELATIVE)
    correcting-an-impression:
      name: Vale mulje parandamine
      shape:
        - S ei ole kaugeltki C , vaid …
        - S ei ole niivõrd C kuivõrd C
      notes: far-from-with(kaugeltki) not-so-much-with(niivõrd_…_kuivõrd)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V oskab=can:oskama | X vaevu=barely | O muna=egg | Vb keeta=boil , | Xb@long-phrase-last rääkimata=let-alone@let-alone-with(rääkimata) keeruka=elaborate:keerukas õhtusöögi=dinner valmistamisest=prepare+VERBAL_NOUN+ELATIVE .
      also:
        - S V (X Vb O / O X Vb) , Xb
        - Omar oskab vaevu muna keeta, keeruka õhtusöögi valmistamisest rääkimata.
        - Omar oskab vaevu keeta muna, keeruka õhtusöögi valmistamisest rääkimata.
        - S X V (O Vb) , Xb
      not: valmistamisest > valmistamine / valmistamist / valmistada @preposition-takes-case(rääkimata,ELATIVE)
    even-less-likely.2:
      say: E mul=i+ADESSIVE | V ei=not ole=be>have | S aega=time | O [ isegi=even ] sisukokkuvõtet=synopsis | Vb lugeda=read , | X@long-phrase-last rääkimata=let-alone@let-alone-with(rääkimata) kogu=whole stsenaariumist=screenplay+ELATIVE .
      also:
        - E V S Vb O , X
        - mul ei ole isegi aega sisukokkuvõtet lugeda, rääkimata kogu stsenaariumist.
        - mul ei ole aega isegi sisukokkuvõtet lugeda, kogu stsenaariumist rääkimata.
        - mul ei ole aega lugeda isegi sisukokkuvõtet, kogu stsenaariumist rääkimata.
        - O V E S Vb , X
        - mul ei ole isegi aega lugeda sisukokkuvõtet, rääkimata kogu stsenaariumist.
        - mul ei ole isegi aega sisukokkuvõtet lugeda, kogu stsenaariumist rääkimata.
        - E V O S Vb , X
      not: stsenaariumist > stsenaarium / stsenaariumi / stsenaariumile @preposition-takes-case(rääkimata,ELATIVE)
    even-less-likely.3:
      say: S me=we | V ei=not saa=can | Vb endale=self+to>afford lubada=afford | O [ isegi=even ] äärelinnakorterit=suburban+apartment , | X@long-phrase-last rääkimata=let-alone@let-alone-with(rääkimata) veeäärsest=waterfront majast=house+ELATIVE .
      also:
        - S V O Vb , X / O V S Vb , X
        - me ei saa endale isegi äärelinnakorterit lubada, rääkimata veeäärsest majast.
        - me ei saa lubada endale isegi äärelinnakorterit, rääkimata veeäärsest majast.
        - me ei saa endale lubada isegi äärelinnakorterit, veeäärsest majast rääkimata.
        - me ei saa endale isegi äärelinnakorterit lubada, veeäärsest majast rääkimata.
        - me ei saa lubada endale isegi äärelinnakorterit, veeäärsest majast rääkimata.
    even-less-likely.4:
      say: S isegi=even professionaal=professional-noun | V ei=not suudaks=can:suutma+CONDITIONAL | M sellise=such täpsusega=precision+with | Vb töötada=work , | X@long-phrase-last rääkimata=let-alone@let-alone-with(rääkimata) amatöörist=amateur+ELATIVE .
      also:
        - (S V Vb M / M V (Vb S)) , X / S , X , V (M Vb)
        - isegi professionaal ei suudaks sellise täpsusega töötada, amatöörist rääkimata.
        - isegi professionaal ei suudaks töötada sellise täpsusega, amatöörist rääkimata.
      not: amatöörist > amatöör / amatööri / amatööril @preposition-takes-case(rääkimata,ELATIVE)
    even-less-likely.5:
      say: S ta=he | V ei=not ilmutanud=show:ilmutama+PAST | T kunagi=ever>never | O [ mingit=any:mingi ] kahetsust=remorse , | L2@linker-takes-first-place(ammugi) ammugi=let-alone:ammugi@let-alone-with(ammugi) | V2 ei=not vabandanud=apologize+PAST | S2 [ ta=he ] | M2 [ oma=own>his ] andestamatu=inexcusable käitumise=behavior pärast=because-of>for .
      clauses: 2=main
      also: (S V (T O) / T V S O) , L2 (V2 S2 M2 / S2 (V2 M2))
    correcting-an-impression.1:
      say: S külaelanikud=villager+PLURAL | V ei=not olnud=be+PAST | X kaugeltki=far-from@far-from-with(kaugeltki) | C vaenulikud=hostile , | L2 vaid=but-rather | V2 kutsusid=invite+PAST | O2 meid=we | M2 endaga=self+with>share | V2b einestama=dine>meal .
      clauses: 2=main
      also: S (V X) C , L2 V2 O2 (M2 V2b)
      not: ei olnud > olid @negative-concord(kaugeltki) / ei olid / mitte olid @past-negation-with(ei_olnud)
    correcting-an-impression.2:
      say: S selle=this sõrmuse=ring+GENITIVE väärtus=value | V ei=not ole=be | C niivõrd=so-degree:niivõrd@not-so-much-with(niivõrd_…_kuivõrd) rahaline=financial | Cb kuivõrd=as:kuivõrd sentimentaalne=sentimental .
      not: kuivõrd > kuidas / et / kuigi @fixed-pair(niivõrd,kuivõrd)
    correcting-an-impression.3:
      say: S need=this+PLURAL bürokraatlikud=bureaucratic protseduurid=procedure+PLURAL | V ei=not säästa=save-economize | X sugugi=far-from:sugugi@far-from-with(ei_…_sugugi) | O aega=time , | L2 vaid=but-rather | V2 raskendavad=complicate | O2 meie=our tööd=work-noun | M2 tohutult=enormously .
      clauses: 2=main
      also: S (V (X O) / X V O) , L2 V2 (O2 M2)
    correcting-an-impression.4:
      say: S tema=her edu=success | V ei=not tulene=come:tulenema | M niivõrd=so-degree:niivõrd@not-so-much-with(niivõrd_…_kuivõrd) õnnest=luck+from | Mb kuivõrd=as:kuivõrd kohusetundlikust=conscientious tööst=work-noun+from .
      not: kuivõrd > kuidas / et / kuigi @fixed-pair(niivõrd,kuivõrd)
    correcting-an-impression.5:
      say: S teie=your:teie raamat=book | V ei=not ole=be | X kaugeltki=far-from@far-from-with(kaugeltki) | C pealiskaudne=superficial , | L2 vaid=but-rather | V2 tõstatab=raise-question | O2 sügavaid=profound küsimusi=question+PLURAL | M2 ebaõigluse=injustice kohta=about .
      clauses: 2=main
      also: S (V X) C , L2 V2 (O2 M2)
    story.1:
      say: T enne=before oma=own>her esimest=first avalikku=public loengut=lecture | V ei=not suutnud=can:suutma+PAST | S Niina=nina | Vb lõõgastuda=relax , | X@long-phrase-last magamisest=sleep+VERBAL_NOUN rääkimata=let-alone .
    story.2:
      say: S ma=i | V ei=not karda=fear-verb>afraid | O niivõrd=so-degree:niivõrd esinemist=speak:esinema+VERBAL_NOUN | Ob kuivõrd=as:kuivõrd selle=that ekstsentrilise=eccentric professori=professor küsimusi=question+PLURAL .
    story.3:
      say: M tema=her ehmatuseks=dismay+to | V kortsutas=frown+PAST | S professor=professor | T kogu=whole loengu=lecture vältel=throughout | Vb kulmu=frown+PART | L2 ja=and | V2 tõstis=raise+PAST | T2 siis=then | O2 käe=hand .
      clauses: 2=main
    story.4:
      say: S ta=he | V ei=not kritiseerinud=criticize+PAST | O Niina=nina+GENITIVE>her uurimistööd=research | X sugugi=far-from:sugugi , | L2 vaid=but-rather | V2 nimetas=call-name+PAST | O2 seda=it | C2 sisukaks=insightful | L3 ja=and | V3 pakkus=offer+PAST | O3 koostööd=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S ta=he | V oli=PAST_PERFECT | Vb kulmu_kortsutanud=frown | M ainult=only sellepärast=because:sellepärast_et , | L2 et=that-clause>because | V2 oli=PAST_PERFECT | O2 prillid=glasses | P2 rongi=train+into | V2b jätnud=leave-behind .
  questions:
    - Mida professor teha pakkus? | Niinaga koos töötada. | Tema loengu avaldada. | Tema vead parandada.
    - Miks professor kulmu kortsutas? | Tal polnud prille. | Ta ei kuulnud hästi. | Tal valutas pea.
