emphasis:
  title: Pabrėžimas
  patterns:
    singling-out:
      name: Asmens ar dalyko išskyrimas
      shape:
        - būtent S V O
        - O V būtent S
      notes: single-out-with(būtent) emphasis-first focus-last
    leading-up:
      name: Kelias prie svarbiausios minties
      shape:
        - tai , kas V O , yra C
        - viskas , ko V , – tai C
      notes: lead-up-with(tai\,_kas) relative-word-form focus-last
      forms:
        - neramina → tai, kas neramina
        - reikia → tai, ko reikia
        - žavimės → tai, kuo žavimės
  sentences:
    singling-out.1:
      say: S@emphasis-first būtent=precisely:būtent@single-out-with(būtent) Nina=nina | V rado=find | O fosiliją=fossil | P netoli=near senojo=old tilto=bridge .
      also:
        - S (V O P) / (O P) V S
        - fosiliją netoli senojo tilto rado Nina.
        - netoli senojo tilto fosiliją rado Nina.
      not: būtent Nina > būtent Nina kuri @word-not-needed(kuri) / būtent Niną @subject-case(NOMINATIVE) / buvo Nina @single-out-with(būtent)
    singling-out.2:
      say: S@emphasis-first būtent=precisely:būtent@single-out-with(būtent) paprastumas=simplicity | V daro=make:daryti | O šį=this dizainą=design | C tokį=such>so-degree gražų=beautiful .
      also:
        - S O (V C) / (O C) V S
        - šį dizainą tokį gražų daro paprastumas.
      not: tokį gražų > toks gražus / tokia graži / tokį gražus @adjective-agrees
    singling-out.3:
      say: S@emphasis-first būtent=precisely:būtent@single-out-with(būtent) jūs=you:jūs | O mane=i | V nuraminote=reassure , | L2 kai=when-link | V2 norėjau=want+i | V2b uždaryti=close | O2 studiją=studio .
      also:
        - (S (O V) / O V S) , L2 V2 (V2b O2) / L2 V2 (V2b O2) , (S (O V) / (O V) S)
        - O S V , L2 V2 (V2b O2)
      not: mane nuraminote > kuri mane nuraminote @word-not-needed(kuri) / mane nuramino / mane nuraminai @verb-agrees
    singling-out.4:
      say: P@emphasis-first būtent=precisely:būtent@single-out-with(būtent) Tokijuje=tokyo+in | S [ mes=we ] | T pirmą_kartą=first-time | M drauge=together:drauge>collaborate | V vykdėme=fulfill>collaborate | O didelį=large projektą=project .
      also: (P S) (T M V) O / (P S) T V O M / (S T) (M V) O P / O S T M V P
    singling-out.5:
      say: O@topic-first kolegas=colleague+PLURAL | V žeidžia=offend | S@focus-last būtent=precisely:būtent@single-out-with(būtent) jo=his sarkazmas=sarcasm , | X@aside-after-phrase o=but-rather ne=not kritika=criticism .
      also:
        - S , X (V O) / S (V O) , X
        - jo kolegas žeidžia būtent sarkazmas, o ne kritika.
        - būtent sarkazmas, o ne kritika žeidžia jo kolegas.
        - kolegas žeidžia jo sarkazmas, o ne kritika.
        - jo sarkazmas, o ne kritika žeidžia kolegas.
        - kolegas žeidžia ne jo kritika, o sarkazmas.
        - kolegas žeidžia ne jo kritika, o būtent sarkazmas.
        - kolegas žeidžia ne kritika, o jo sarkazmas.
        - kolegas žeidžia ne kritika, o būtent jo sarkazmas.
        - ne kritika, o būtent jo sarkazmas žeidžia kolegas.
        - ne jo kritika, o būtent sarkazmas žeidžia kolegas.
    leading-up.1:
      say: S tai=that:tai@lead-up-with(tai\,_ko) , | O2 ko=RELATIVE+GENITIVE>what | E2 man=i+DATIVE | V2 reikia=need , | V [ yra=be ] | C erdvus=spacious kambarys=room su=with gera=good ventiliacija=ventilation .
      clauses: 2=in-S
      also: C V S , O2 E2 V2 / O2 E2 V2 , S V C / S , O2 V2 E2 , V C
      not: ko > kas / ką / kuo @verb-takes-case(reikia,GENITIVE)
    leading-up.2:
      say: S tai=that:tai@lead-up-with(tai\,_kuo) , | O2 kuo=RELATIVE+INSTRUMENTAL>what | S2 [ mes=we ] | M2 labiausiai=most | V2 žavimės=admire , | V [ yra=be ] | C Ninos=nina tvirtybė=resilience sunkiais=difficult laikais=times-period .
      clauses: 2=in-S
      also: S , O2 S2 V2 M2 , V C / C V S , O2 S2 (M2 V2) / O2 S2 (M2 V2) , S V C
      not: kuo > kas / ką / ko @verb-takes-case(žavėtis,INSTRUMENTAL)
    leading-up.3:
      say: S tai=that:tai@lead-up-with(tai\,_kas) , | S2 kas=RELATIVE>what | V2 neramina=worry-someone | O2 tyrėjus=researcher+PLURAL , | V [ yra=be ] | C biologinės_įvairovės=biodiversity nykimas=loss:nykimas | P mūsų=our upėse=river+PLURAL+in .
      clauses: 2=in-S
      also:
        - S , S2 (V2 O2) , V (C P) / C P V S , S2 (V2 O2) / S2 (V2 O2) , S V C P
        - tyrėjus neramina biologinės įvairovės nykimas mūsų upėse.
    leading-up.4:
      say: S viskas=everything>all@lead-up-with(viskas\,_ko) , | O2 ko=RELATIVE+GENITIVE | V2 noriu=want+i | T2 po=after nuobodaus=tedious susirinkimo=meeting , – | V [ tai=it>be ] | C gaivinantis=refreshing pasivaikščiojimas=walk-noun .
      clauses: 2=in-S
      also: S , O2 T2 V2 , – V C / T2 S , O2 V2 , – V C / C – V S , O2 V2 T2
      not: ko > kas / kuo / kuris @verb-takes-case(norėti,GENITIVE)
    leading-up.5:
      say: S pirmiausia=first-adv@lead-up-with(pirmiausia\,_ką) , | O2 ką=RELATIVE+ACCUSATIVE>what | E2 [ jums=you:jūs+DATIVE ] | V2 reikėtų=should:reikėtų | V2b padaryti=do:padaryti , – | V [ tai=it>be ] | Vb atjungti=unplug | O visus=all>every virtuvės=kitchen prietaisus=appliance+PLURAL .
      clauses: 2=in-S
      also:
        - S , O2 V2 E2 V2b , – V Vb O / O2 E2 (S V2-V2b) , – V Vb O
        - pirmiausia jums reikėtų atjungti visus virtuvės prietaisus.
        - jums pirmiausia reikėtų atjungti visus virtuvės prietaisus.
    story.1:
      say: T kiekvieną=every rytą=morning | S ponas_Silva=mr-silva | V pastebėdavo=notice+HABITUAL>discover , | L2 kad=that-clause | P2 iš=from sodo=garden | V2@verb-before-new-subject dingo=disappear | S2@new-subject-last dar=more:dar>other vienas=one daigas=seedling .
      clauses: 2=O
    story.2:
      say: V esu=be+i | C tikras=certain , | L2 kad=that-clause | O2@topic-first mano=my daržoves=vegetable | V2 naikina=destroy | S2@focus-last būtent=precisely:būtent jūsų=your:jūsų šuo=dog .
      clauses: 2=O
    story.3:
      say: S Tomas=tom | M nenoriai=reluctantly | V sutiko=agree-consent | T visą=whole žvarbią=chilly naktį=night | Mb kartu=together su=with juo=he | Vb stebėti=watch:stebėti | O sodą=garden .
    story.4:
      say: S tai=that:tai , | O2 ką=RELATIVE>what | S2 jie=they | V2 pamatė=see:pamatyti | T2 vidurnaktį=midnight , | V buvo=be | C salotų=lettuce link=toward žygiuojanti=march-verb sraigių=snail armija=army .
      clauses: 2=in-S
    story.5:
      say: T kitą=next dieną=day | S šuo=dog | V sulaukė=receive:sulaukti | O oficialaus=formal atsiprašymo=apology ir=and milžiniško=enormous kaulo=bone .
  questions:
    - Kas naikino daržoves? | Sraigės. | Balandžiai. | Tomo šuo.
    - Ko dar, be atsiprašymo, sulaukė šuo? | Kaulo. | Kamuolio. | Antklodės.

whatever-happens:
  title: Kad ir kas nutiktų
  patterns:
    no-matter-how:
      name: Kai laipsnis nieko nekeičia
      shape:
        - kad ir kaip S V+tų , S V
        - kad ir koks C būtų S , S V
      notes: no-matter-with(kad_ir_kaip) verb-form-after(kad_ir_kaip,CONDITIONAL)
    covering-every-case:
      name: Visi galimi atvejai
      shape:
        - kad ir kas V+tų , S V
        - S V , V S ar ne
      notes: no-matter-with(kad_ir_kas) whether-or-not-with(ar_ne)
      forms: kas, kur, kuris → kad ir kas, kad ir kur, kad ir kuris
  sentences:
    no-matter-how.1:
      say: C2 kad_ir=no-matter@no-matter-with(kad_ir_kokia) kokia=how:koks pavargusi=tired | V2 būtų=be+CONDITIONAL , | S Sara=sara | T visada=always | V [ yra=be ] | C taktiška=tactful | M su=with pacientais=patient+PLURAL .
      also:
        - (C2 V2 , S / C2 (V2 S) , / S , C2 V2 ,) (T-V-C M) / S (T-V-C M) , C2 V2
        - (C2 V2 , S / C2 (V2 S) , / S , C2 V2 ,) (V T C M / T M V C)
        - kad ir kokia būtų pavargusi, Sara visada yra taktiška su pacientais.
        - kad ir kokia Sara būtų pavargusi, visada yra taktiška su pacientais.
      not: kokia > koks / kokią / kokios @adjective-agrees
    no-matter-how.2:
      say: M2 kad_ir=no-matter@no-matter-with(kad_ir_kiek) kiek=how-much>how+much | R2 man=i+DATIVE | V2 meilikautum=flatter+you+CONDITIONAL , | O@topic-first [ savo=my:savo ] automobilio=car | R [ tau=you ] | V nepaskolinsiu=not+lend+i+FUTURE .
      also: M2 (R2 V2) , (O R V) / (O R V) , M2 (R2 V2)
      not: man meilikautum > mane meilikautum @verb-takes-case(meilikauti,DATIVE) / man meilikauti / man meilikaučiau @verb-agrees
    no-matter-how.3:
      say: T2 kad_ir=no-matter@no-matter-with(kad_ir_kaip) kaip=how dažnai=often | V2 valytume=clean-verb+we+CONDITIONAL | O2 balkoną=balcony , | S balandžiai=pigeon+PLURAL | T visada=always | V sugrįžta=return:sugrįžti .
      also:
        - T2 (V2 O2) , (S (T V) / T V S) / S T V , T2 (V2 O2)
        - S , T2 (V2 O2) , T V
      not: kaip dažnai > koks dažnai @word-for-this-sense(kaip,koks) / dažnai kaip @word-before-word(kaip,dažnai) / kaip dažnas @form-needed(ADVERBIAL)
    no-matter-how.4:
      say: S žurnalistas=journalist | V privalo=must:privalėti | Vb patikrinti=check | O kiekvieną=every gandą=rumor , | M2 kad_ir=no-matter@no-matter-with(kad_ir_kaip) kaip=how įtikimai=plausible:įtikimai | S2 [ jis=it:jis ] | V2 skambėtų=sound-verb+CONDITIONAL .
      also:
        - ((S O) V Vb / S V O Vb) , M2 S2 V2 / M2 S2 V2 , S V Vb O / O , M2 S2 V2 , S V Vb
        - S O , M2 S2 V2 , V Vb / M2 S2 V2 , (S O) V Vb
        - žurnalistas privalo patikrinti kiekvieną gandą, kad ir kaip jis įtikimai skambėtų.
    no-matter-how.5:
      say: C2 kad_ir=no-matter@no-matter-with(kad_ir_kokia) kokia=how:koks bauginanti=daunting | V2 atrodytų=seem+CONDITIONAL | S2 užduotis=task , | S šios=this moterys=woman+PLURAL | O ją=it:ji | V užbaigs=finish:užbaigti+FUTURE .
      also:
        - C2 (V2 S2) , S (O V) / S (O V) , C2 (V2 S2)
        - S , C2 (V2 S2) , (O V)
    covering-every-case.1:
      say: S2 kad_ir=no-matter@no-matter-with(kad_ir_kas) kas=what>whatever | V2 nutiktų=happen+CONDITIONAL | P2 darbe=work-noun+in , | R man=i+DATIVE | T visada=always | V@helper-before-verb gali=can+you | Vb išsipasakoti=confide .
      also: S2 (V2 P2) , ((T V) (R Vb) / (R T) V Vb) / ((T V) (R Vb) / (R T) V Vb) , S2 (V2 P2)
      not: kas > ką / ko / kuo @subject-case(NOMINATIVE)
    covering-every-case.2:
      say: S2 kad_ir=no-matter@no-matter-with(kad_ir_kas) kas=who>whoever | V2 sukūrė=create>design-verb | O2 šį=this išradingą=ingenious mechanizmą=mechanism , | S [ jis=he ] | M daug=much | V žinojo=know | O apie=about laikrodžius=clock+PLURAL .
      also:
        - S2 (V2 O2) , (S (M V O) / O S (M V))
        - S2 (V2 O2) , M O S V
    covering-every-case.3:
      say: S [ mes=we ] | V turime=must | Vb apmokėti=pay:apmokėti | O sąskaitą=invoice , | V2@verb-first-in-condition patinka=like | E2 [ mums=we+DATIVE ] | S2 rezultatas=result | X2@whether-or-not-with(ar_ne) ar=or:ar>whether+or ne=not .
      also: (S V Vb O / (S O) (V Vb)) , (V2 E2 S2) X2 / (V2 E2 S2) X2 , (S V Vb O / (S O) (V Vb))
      not: ar ne > ar nei / jei ne / negu ne @whether-or-not-with(ar_ne)
    covering-every-case.4:
      say: P2 kad_ir=no-matter@no-matter-with(kad_ir_kur) kur=where>wherever | V2 eitų=go+CONDITIONAL , | S Mija=mia | V pasiima=take:pasiimti | O eskizų_sąsiuvinį=sketchbook ir=and kelis=a-few pieštukus=pencil+PLURAL .
      also:
        - P2 (S V2) , V O / S , P2 V2 , V O / S V O , P2 V2
        - kad ir kur eitų, Mija pasiima kelis pieštukus ir eskizų sąsiuvinį.
        - P2 V2 , S O V
    covering-every-case.5:
      say: O2 kad_ir=no-matter@no-matter-with(kad_ir_kurį) kurį=which>whichever maršrutą=itinerary | V2 pasirinktumėte=choose+you+CONDITIONAL , | O@topic-first dvi=two naktis=night+PLURAL | V praleisite=spend-time+you+FUTURE | P pusiasalyje=peninsula+in .
      also: O2 V2 , (O V P) / (O V P) , O2 V2
      not: kurį > kuris / kurią / kurio @word-agrees-with(kurį,maršrutą)
    story.1:
      say: S Omaras=omar | V pažadėjo=promise | R dukrai=daughter | T2 per=during jos=her šventę=party:šventė | V2 pagroti=play-music:pagroti | O2 gitara=guitar , | S3 kad_ir_kas=whatever | V3 nutiktų=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T tą=that dieną=day | S jis=he | V negalėjo=not+can | Vb rasti=find | O gitaros=guitar , | M2 kad_ir=no-matter kiek=how-much>how | V2 ieškojo=search .
    story.3:
      say: V2@verb-first-in-condition turi=have | S2 tu=you | O2 instrumentą=instrument | X2@whether-or-not-with(ar_ne) ar=or:ar ne=not , | S dešimt=ten vaikų=child | V laukia=wait>expect | O koncerto=concert .
    story.4:
      say: S jis=he | V išdalijo=hand-out | O puodus=pot ir=and medinius=wooden šaukštus=spoon , | L2 ir=and | S2 spontaniškas=spontaneous koncertas=concert | V2 sulaukė=receive:sulaukti>be | O2 neregėtos=phenomenal sėkmės=success .
      clauses: 2=main
    story.5:
      say: S tai=that:tai | C geriausia=good+SUPERLATIVE , | S2 kas=RELATIVE | T2 kada_nors=ever | V2 yra=be+AUXILIARY | V2b išėję=come:išeiti | P2 iš=out tavo=your puodų=pot .
      clauses: 2=in-C
  questions:
    - Kokia bėda ištiko Omarą? | Jis nerado gitaros. | Jis susižeidė ranką. | Jis pamiršo dainas.
    - Ką vaikai darė su puodais? | Muzikavo. | Virė sriubą. | Statė bokštą.

hindsight:
  title: Žvelgiant atgal
  patterns:
    another-present:
      name: Kaip kitokia praeitis pakeistų dabartį
      shape: jei S būtų V+ęs O , dabar S V+tų
      notes: mixed-condition unreal-past-with(būtų_baigęs) unreal-result-with(-tų)
    deducing-the-past:
      name: Spėjimai apie tai, kas įvyko
      shape:
        - S tikriausiai V O
        - S bus V+ęs O
        - S galėjo V+ti O
      notes: past-deduction-with(bus_suvalgęs) deduction-with(tikriausiai) possibility-with(galėjo)
  sentences:
    another-present.1:
      say: L2 jei=if | T2 vakar_vakare=last-night | V2 būčiau=be+i+CONDITIONAL | V2b įkrovęs=charge-battery+PARTICIPLE@mixed-condition | O2 telefoną=phone , | T dabar=now | V@focus-last neklaidžiotume=not+lost:klaidžioti+we+CONDITIONAL .
      also:
        - L2 ((T2 V2) (V2b O2) / V2 V2b (O2 T2) / O2 V2 V2b T2) , (T V) / (T V) , L2 ((T2 V2) (V2b O2) / V2 V2b (O2 T2))
        - L2 ((T2 O2) V2 V2b / (O2 V2) T2 V2b) , (T V)
      not: įkrovęs > įkroviau / įkrauti @form-needed(PARTICIPLE) / įkrovusi @form-matches-speaker
    another-present.2:
      say: L2 jei=if | V2 būtum=be+you+CONDITIONAL | V2b avėjusi=wear:avėti+PARTICIPLE@mixed-condition | O2 geresnius=good+COMPARATIVE batus=shoe+PLURAL , | T dabar=now | V neturėtum=not+have+you+CONDITIONAL | O pūslių=blister+PLURAL .
      also: L2 V2 (V2b O2) , (T V O) / (T V O) , L2 V2 (V2b O2)
      not: neturėtum > neturėjai / neturėti / neturėdavai @mixed-condition
    another-present.3:
      say: T šiandien=today | S jis=he | V būtų=be+CONDITIONAL | C dailidė=carpenter , | L2 jei=if | V2 būtų=be+CONDITIONAL | V2b baigęs=finish+PARTICIPLE@mixed-condition | O2 pameistrystę=apprenticeship .
      also:
        - (T S V C / S (T V C)) , L2 V2 (V2b O2) / L2 V2 (V2b O2) , (T S V C / S (T V C)) / L2 S V2 (V2b O2) , (T V-C)
        - (T V-C) , L2 S V2 (V2b O2)
    another-present.4:
      say: L2 jei=if | S2 jie=they | V2 nebūtų=not+be+CONDITIONAL | V2b iššvaistę=squander+PARTICIPLE@mixed-condition | O2 palikimo=inheritance , | T vis_dar=still | V turėtų=own-verb+CONDITIONAL | O sodą=orchard .
      also:
        - L2 S2 (V2 (V2b O2) / O2 V2 V2b) , (T-V O) / L2 V2 V2b O2 , S2 T V O / S2 (T-V O) , L2 V2 (V2b O2)
        - T V O , L2 S2 V2 V2b O2 / S2 , L2 V2 V2b O2 , T V O
      not: iššvaistę > iššvaistė / iššvaistyti @form-needed(PARTICIPLE) / iššvaistęs @plural-form
    another-present.5:
      say: X [ ar=QUESTION ] | S Sara=sara | T šiandien=today | V būtų=be+CONDITIONAL | C gydytoja=doctor:gydytoja , | L2 jei=if | S2 [ jos=her ] tėvai=parent | V2 nebūtų=not+be+CONDITIONAL | M2 tiek=so-degree:tiek [ daug=much ] | V2b paaukoję=sacrifice-verb+PARTICIPLE@mixed-condition ?
      also: X ((S T) V C / S V (C T)) , L2 S2 (V2 (M2 V2b) / M2 V2 V2b) / L2 S2 V2 (M2 V2b) , X (S T) V C
    deducing-the-past.1:
      say: S kažkas=someone | V bus=be+FUTURE>must-deduction@past-deduction-with(bus_suvalgęs) | Vb suvalgęs=eat:suvalgyti+PARTICIPLE | O tortą=cake , | L2 nes=because | P2 visur=everywhere | C2@existence-with(pilna) pilna=full>exist | S2@new-subject-last trupinių=crumb+PLURAL .
      also:
        - (S V (Vb O) / (S O) V Vb) , L2 (P2 C2 S2)
        - O V (S Vb) , L2 (P2 C2 S2)
        - kažkas suvalgęs tortą, nes visur pilna trupinių.
      not: suvalgęs > suvalgė / suvalgyti / suvalgys @form-needed(PARTICIPLE)
    deducing-the-past.2:
      say: S tavo=your pasas=passport | V negalėjo=not+can+PAST@past-deduction-with(negalėjo) | Vb nustoti_galioti=expire , | L2 nes=because | O2 [ jį=it:jis ] | V2 atnaujinai=renew+you | T2 tik=only pernai=last-previous+year:pernai .
      also: (S (V Vb) / V S Vb) , L2 (O2 V2 T2)
    deducing-the-past.3:
      say: O@topic-first kvitą=receipt | S [ aš=i ] | V galėjau=may+PAST@possibility-with(galėjau) | Vb nukišti=misplace | V2 tvarkydamas=tidy-verb+while+CONVERB | O2 kabinetą=office:kabinetas .
      also: ((S O) V Vb / S V (Vb O)) V2 O2 / (V2-O2 S) (V (Vb O) / O V Vb)
      not: nukišti > nukišau / nukišęs / nukišiu @one-verb-changes
    deducing-the-past.4:
      say: S radiatoriai=radiator+PLURAL | C šalti=cold , | L2 tad=so:tad | T2 naktį=night | X2 tikriausiai=probably>must-deduction@past-deduction-with(tikriausiai) | V2@verb-before-new-subject išsijungė=stop:išsijungti | S2@new-subject-last šildymas=heating .
      clauses: 2=main
      also:
        - S C , L2 (X2 (T2 V2 S2) / T2 (X2 S2) V2 / S2 (X2 (V2 T2) / T2 X2 V2))
        - S C , L2 (T2 S2 V2 X2 / S2 V2 X2 T2)
      not: išsijungė > išsijungti / išsijungėme / išsijungiau @verb-agrees
    deducing-the-past.5:
      say: S alpinistai=mountaineer+PLURAL | V galėjo=may+PAST@possibility-with(galėjo) | Vb pasukti_atgal=turn-back | M dėl=because-of sudėtingo=difficult:sudėtingas reljefo=terrain .
      also: (S M) V Vb / S V M Vb
    story.1:
      say: P prie=at savo=her:savo studijos=studio durų=door | S Mija=mia | V rado=find | O našlaičių=violet puokštę=bouquet , | L2 bet=but | S2 raštelio=note | V2 nebuvo=not+exist .
      clauses: 2=main
    story.2:
      say: X tikriausiai=probably>must-deduction | S drovus=timid gerbėjas=admirer | R tau=you | O jas=they:jos | V paliko=leave-behind | L2 ir=and | V2 pabėgo=run-away .
      clauses: 2=main
    story.3:
      say: L2 jei=if | V2 būčiau=be+i+CONDITIONAL | V2b atėjusi=come | P2 į=to darbą=work-noun | T2 laiku=on-time , | V žinočiau=know+i , | C3 kas=who | S3 jis=he>it .
      clauses: 3=O
    story.4:
      say: S jos=they:jos | V spėliojo=speculate | T visą=all dieną=day , | L2 kol=until | V2@verb-before-new-subject įlėkė=rush-in | S2 Omaras=omar , | V3 ieškodamas=look-for+CONVERB | O3 savo=his:savo dovanos=gift Sarai=sara+for .
      clauses: 3=under-2
    story.5:
      say: X turbūt=probably:turbūt>must-deduction | V palikau=leave-behind+i | O gėles=flower | P čia=here , | L2 kai=when-link>while | V2 rišausi=tie:rištis+i | O2 batraištį=shoelace !
  questions:
    - Kam iš tiesų buvo skirtos gėlės? | Sarai. | Mijai. | Ninai.
    - Kodėl Omaras greičiausiai padėjo gėles? | Kad užsirištų batraištį. | Kad atsilieptų telefonu. | Kad susirastų raktus.

saying-it-briefly:
  title: Kalbame glaustai
  patterns:
    act-after-act:
      name: Glaustai apie veiksmų seką
      shape: V+ęs O , S V O
      notes: after-with(-ęs) shared-subject verb-agrees-gender
      forms:
        - surinko → surinkęs, surinkusi, surinkę, surinkusios
        - apgauti → apgautas, apgauta
    accompanying-circumstance:
      name: Kas vyksta tuo pačiu metu
      shape:
        - S V , V+damas O
        - E V+ant , S V
      notes: accompanying-with(-damas) shared-subject word-for-this-sense(-damas,-ant)
      forms:
        - bambėti → bambėdamas, bambėdama, bambėdami, bambėdamos
        - automobiliai pypsi → automobiliams pypsint
  sentences:
    act-after-act.1:
      say: V2 išnagrinėjusi=scrutinize+PARTICIPLE@after-with(išnagrinėjusi) | O2 kiekvieną=every sutarties=contract puslapį=page , | S ponia_Novak=ms-novak | T pagaliau=finally | O [ ją=it:ji ] | V pasirašė=sign .
      also: (V2 O2 , S / S , V2 O2 ,) (T (O V) / O T V) / S T (O V) , V2 O2
      not: išnagrinėjusi > išnagrinėjęs @verb-agrees-gender / išnagrinėti @form-needed(PARTICIPLE) / turėdama išnagrinėjusi @word-not-needed(turėdama)
    act-after-act.2:
      say: V2 užaugusi=grow-up+PARTICIPLE@shared-subject | P2 Kanadoje=canada+in , | S [ aš=i ] | V esu=be | C pripratusi=accustomed | O prie=at>to ilgų=long , šaltų=cold žiemų=winter+PLURAL .
      also:
        - (V2 P2) , S (V-C O) / S , V2 P2 , V C O
        - užaugusi Kanadoje, aš esu pripratusi prie šaltų, ilgų žiemų.
        - S V C O , V2 P2
        - (V2 P2) , S C O / S , V2 P2 , C O ~V
      not: užaugusi > užaugęs @form-matches-speaker / užaugti @form-needed(PARTICIPLE) / užaugusios @adjective-agrees
    act-after-act.3:
      say: V2 suremontavę=renovate+PARTICIPLE@after-with(suremontavę) | O2 virtuvę=kitchen , | S [ mes=we ] | V nebeturėjome=not+have | O pinigų=money | R naujiems=new baldams=furniture+for .
      also:
        - V2 O2 , S (V O R) / S , V2 O2 , V O R / S V O R , V2 O2
        - (V2 O2) , (S (V O R) / R S (V O))
    act-after-act.4:
      say: V2 surinkusios=collect:surinkti+PARTICIPLE@verb-agrees-gender | O2 pakankamai=enough mėginių=specimen+PLURAL , | S tyrėjos=researcher:tyrėja+PLURAL | V grįžo=return | P į=to laboratoriją=laboratory .
      also:
        - S , V2 O2 , V P / S (V P) V2 O2 / P S V V2 O2
        - (V2 O2) , S (V P)
      not: surinkusios > surinkęs @verb-agrees-gender / surinkusi @plural-form / surinkti @form-needed(PARTICIPLE)
    act-after-act.5:
      say: T2 kartą=once | V2@shared-subject apgautas=cheat-swindle+PASSIVE@passive-with(apgautas) , | S Tomas=tom | T dabar=now | M atsargiai=carefully>wary | V vertina=value-verb>wary | O neįprastai=unusually pigius=cheap pasiūlymus=offer-noun+PLURAL .
      also:
        - (T2 V2 , (S T) / S , T2 V2 , T) (M V O / O (V M))
        - (V2 T2 , (S T) / T S , T2 V2 , / S , V2 T2 , T) (M V O / O (V M))
    accompanying-circumstance.1:
      say: S Leo=leo | V bėgo=run | P peronu=platform+along+INSTRUMENTAL , | P2 [ vienoje=one ] rankoje=hand+in | V2 gniauždamas=clutch+CONVERB@accompanying-with(gniauždamas) | O2 bilietą=ticket .
      also: S (V P) , (P2 V2 O2) / (P2 V2 O2) , S V P / S , (P2 V2 O2) , V P
      not: gniauždamas > gniauždama @verb-agrees-gender / gniaužiant @word-for-this-sense(gniauždamas,gniaužiant) / gniaužti @form-needed(CONVERB)
    accompanying-circumstance.2:
      say: S [ mes=we ] | V laukėme=wait | O paskutinio=last autobuso=bus | M nuo=because-of:nuo šalčio=cold-noun sugrubusiais=numb pirštais=finger+PLURAL+INSTRUMENTAL@accompanying-with(sugrubusiais_pirštais) .
      also:
        - (S M) V O / O S V M
        - mes laukėme paskutinio autobuso sugrubusiais nuo šalčio pirštais.
        - sugrubusiais nuo šalčio pirštais mes laukėme paskutinio autobuso.
    accompanying-circumstance.3:
      say: S du=two pagyvenę=elderly draugai=friend+PLURAL | V sėdėjo=sit | P sode=garden+in , | V2 prisimindami=reminisce+CONVERB@accompanying-with(prisimindami) | O2 [ savo=their:savo ] jaunystę=youth .
      also: (S (V P) / P V S) , (V2 O2) / V2 O2 , (S V P / P V S) / S , V2 O2 , V P
      not: prisimindami > prisimindamas @plural-form / prisimenant @word-for-this-sense(prisimindami,prisimenant) / prisimindamos @verb-agrees-gender
    accompanying-circumstance.4:
      say: P2 už=outside-of lango=window | V2 pypsint=honk+CONVERB@accompanying-with(pypsint) | E2@doer-after-verb automobiliams=car+PLURAL+DATIVE , | S [ aš=i ] | V negaliu=not+can | Vb susikaupti=concentrate | R darbui=work-noun+DATIVE .
      also: (P2 V2 E2) , S V (Vb R) / S V (Vb R) , (P2 V2 E2)
      not: pypsint automobiliams > pypsėdami automobiliams @word-for-this-sense(pypsint,pypsėdami) / pypsint automobiliai / pypsint automobilius @form-needed(DATIVE)
    accompanying-circumstance.5:
      say: S keleiviai=passenger+PLURAL | V lipo=climb>leave | P iš=out tvankaus=stuffy traukinio=train , | V2 bambėdami=grumble+CONVERB@accompanying-with(bambėdami) | O2 dėl=about:dėl ilgo=long vėlavimo=delay .
      also:
        - (S P) V , V2 O2 / V2 O2 , S V P / S , V2 O2 , V P
        - S V P , O2 V2 / O2 V2 , S V P
    story.1:
      say: V2 uždaręs=close+PARTICIPLE | O2 restoraną=restaurant | T2 nakčiai=night+for , | S Tomas=tom | V išgirdo=hear:išgirsti | O kažką=something | V3 šiugždant=rustle+CONVERB | P3 tarp=among dėžių=box .
      clauses: 3=in-O
    story.2:
      say: M besidaužančia=pound-beat širdimi=heart ir=and su=with keptuve=frying-pan rankoje=hand+in | S jis=he | V sėlino=creep | P garso=noise:garsas link=toward .
    story.3:
      say: M vietoj=instead-of:vietoj vagies=thief | S jis=he | V rado=find | O benamį=stray kačiuką=kitten , | V2 graužiantį=gnaw+PARTICIPLE | O2 duonos=bread gabalėlį=piece .
      clauses: 2=in-O
    story.4:
      say: V2 suėdęs=eat:suėsti+PARTICIPLE | O2 geriausią=good+SUPERLATIVE Tomo=tom žuvį=fish , | S mažasis=small svečias=guest | V užmigo=fall-asleep | P jo=his kepurėje=hat+in .
    story.5:
      say: T dabar=now | S mažytis=tiny gurmanas=gourmet | P ten=there | V vakarieniauja=dine | Tb kasdien=every+day:kasdien | L2 ir=and | T2 dar=yet niekada=never | V2 neapmokėjo=not+pay:apmokėti | O2 sąskaitos=bill .
      clauses: 2=main
  questions:
    - Kas šiugždėjo? | Kačiukas. | Vagis. | Ežys.
    - Kur užmigo svečias? | Tomo kepurėje. | Dėžėje. | Keptuvėje.

reports:
  title: Ataskaitos
  patterns:
    naming-an-action:
      name: Veiksmas kaip daiktas
      shape: S+imas V O
      notes: action-as-noun-with(-imas) form-needed(GENITIVE)
      forms:
        - restauruoti tiltą → tilto restauravimas
        - sustabdyti eismą → eismo sustabdymas
    formal-links:
      name: Oficialus minčių siejimas
      shape:
        - atsižvelgiant į M , S V
        - dėl M S V O
        - pagal M S V O
      notes: formal-link-with(atsižvelgiant_į) preposition-takes-case(dėl,GENITIVE) preposition-takes-case(pagal,ACCUSATIVE)
  sentences:
    naming-an-action.1:
      say: S senojo=old tilto=bridge+GENITIVE restauravimas=restoration@action-as-noun-with(-imas) | V užtruks=take-time+FUTURE | T mažiausiai=at-least dvejus=two:dveji metus=year .
      also: S T V / T V S
      not: senojo tilto restauravimas > senąjį tiltą restauravimas @form-needed(GENITIVE) / senojo tilto restauruoja / senojo tilto restauravo @action-as-noun-with(-imas)
    naming-an-action.2:
      say: S teatro=theater+GENITIVE nugriovimas=demolition@action-as-noun-with(-imas) | V sukėlė=provoke | O vietos=local:vietos gyventojų=resident+PLURAL skundų=complaint+PLURAL bangą=wave .
      also:
        - O V S
        - S O V
        - teatro nugriovimas sukėlė bangą vietos gyventojų skundų.
      not: teatro > teatrą / teatras / teatru @form-needed(GENITIVE)
    naming-an-action.3:
      say: S reguliarus=regular įrangos=equipment+GENITIVE tikrinimas=inspection:tikrinimas@action-as-noun-with(-imas) | M gerokai=substantially | V sumažina=reduce | O avarijos=accident tikimybę=likelihood .
      also: S O (M V) / O M V S / S V O M
    naming-an-action.4:
      say: S mūsų=our bendradarbiavimas=collaboration su=with universitetu=university | V lėmė=lead-to | O naujos=new rūšies=species+GENITIVE atradimą=discovery@action-as-noun-with(-imas) .
      also:
        - O V S
        - S O V
      not: atradimą > atrasti / atrado @action-as-noun-with(-imas) / atradimas @object-case(ACCUSATIVE)
    naming-an-action.5:
      say: M dėl=because-of keltų=ferry+PLURAL eismo=service-transport sustabdymo=suspension@action-as-noun-with(-ymas) | S keli=a-few kaimai=village+PLURAL | V liko=remain>leave-in-state | C visiškai=completely atkirsti=isolated .
      also: S (M V-C) / M (V C) S
    formal-links.1:
      say: M atsižvelgiant_į=in-view-of@formal-link-with(atsižvelgiant_į) konstrukcijų=structural:konstrukcijų pažeidimus=damage+PLURAL , | S biblioteka=library | V liks=remain+FUTURE | C uždaryta=closed | T@focus-last neribotam_laikui=indefinitely .
      also:
        - M , S (T V) C / S (V-C T) , M / S , M , V C T
        - M , S V T C
      not: pažeidimus > pažeidimai / pažeidimų / pažeidimams @preposition-takes-case(į,ACCUSATIVE)
    formal-links.2:
      say: S [ aš=i ] | V rašau=write | M dėl=with-regard-to@formal-link-with(dėl) sąskaitos=invoice , | O2 kurią=RELATIVE | V2 atsiuntėte=send:atsiųsti+you | T2 praėjusią=last-previous savaitę=week .
      clauses: 2=in-M
      also: S V M , O2 T2 V2
      not: sąskaitos > sąskaitą / sąskaita / sąskaitai @preposition-takes-case(dėl,GENITIVE)
    formal-links.3:
      say: M dėl=owing-to@formal-link-with(dėl) techninio=technical gedimo=malfunction | S [ mes=we ] | V turėjome=must+PAST | Vb atidėti=postpone | O jūsų=your:jūsų vizitą=appointment .
      also:
        - S (M V-Vb O) / M O S V Vb / O S V Vb M / O M S V Vb
        - (M S) (V O Vb / O V Vb) / S V O Vb M
    formal-links.4:
      say: M pagal=in-accordance-with@formal-link-with(pagal) naująsias=new+DEFINITE taisykles=rule+PLURAL | S visi=all pareiškėjai=applicant+PLURAL | V turi=must | Vb atitikti=meet-satisfy | O tuos_pačius=same kriterijus=criterion+PLURAL .
      also: S (M V-Vb-O) / M O V Vb S
      not: naująsias taisykles > naujųjų taisyklių / naujosios taisyklės / naujosioms taisyklėms @preposition-takes-case(pagal,ACCUSATIVE)
    formal-links.5:
      say: M kainos=cost-noun+GENITIVE atžvilgiu=in-terms-of@postposition-takes-case(atžvilgiu,GENITIVE) | S skirtumas=difference tarp=between [ šių=this ] dviejų=two variantų=option+PLURAL | V [ yra=be ] | C nereikšmingas=negligible .
      also:
        - S (M V-C)
        - kainos atžvilgiu tarp šių dviejų variantų skirtumas yra nereikšmingas.
        - kainos atžvilgiu šių dviejų variantų skirtumas yra nereikšmingas.
    story.1:
      say: S Ninos=nina ataskaita=report | V parodė=show , | L2 kad=that-clause | S2 laukinės=wild augmenijos=vegetation šalinimas=removal | V2 kenkia=harm-verb>detrimental | O2 miesto=town bitėms=bee .
      clauses: 2=O
    story.2:
      say: M atsižvelgdama_į=in-view-of šiuos=this rezultatus=result , | V rekomenduoju=recommend+i | Vb įrengti=create:įrengti | O pievą=meadow , | P2 kurioje=RELATIVE>where-link | V2 galėtų=can | V2b vešėti=flourish | S2@new-subject-last laukinės_gėlės=wildflower .
      clauses: 2=in-O
    story.3:
      say: M dėl=owing-to finansinių=financial suvaržymų=constraint | S miestas=town | V galėjo=can | Vb pasiūlyti=offer | O tik=only prizą=prize | R sodui=garden+for , | P2 kuriame=RELATIVE | S2@new-subject-last daugiausia=most:daugiausia bičių=bee .
      clauses: 2=in-R
    story.4:
      say: T po=after metodiškos=methodical keturiasdešimties=forty sodų=garden apžiūros=inspection:apžiūra | S teisėjai=judge-contest | V paskelbė=announce | O savo=their:savo sprendimą=decision .
    story.5:
      say: C@topic-first nugalėtoju=winner | V tapo=become>be | S Omaras=omar , | S2 kuris=RELATIVE | T2 nuo=since balandžio=april | X2 tiesiog=simply | V2 pamiršdavo=forget+HABITUAL | V2b nupjauti=cut:nupjauti | O2 žolę=grass .
      clauses: 2=in-S
  questions:
    - Kodėl miestas neįrengė pievos? | Trūko pinigų. | Trūko žemės. | Suabejojo ataskaita.
    - Kodėl laimėjo Omaras? | Jis nepjovė žolės. | Jis pasodino rožių. | Jis nusipirko bičių.

careful-claims:
  title: Atsargūs teiginiai
  patterns:
    tendencies-and-appearances:
      name: Polinkiai ir įspūdžiai
      shape:
        - S linkęs V+ti
        - atrodo , kad S V O
        - S , regis , V O
      notes: tendency-with(linkęs) seeming-with(atrodo) seeming-with(regis)
      forms: linkęs, linkusi → linkę, linkusios
    partial-denial:
      name: Dalinis neigimas
      shape:
        - S nebūtinai V C
        - ne viskas V C
        - S ne visada V C
      notes: partial-denial-with(nebūtinai) negation-before-denied
      forms:
        - būtinai → nebūtinai
        - visai, visada, viskas → ne visai, ne visada, ne viskas
  sentences:
    tendencies-and-appearances.1:
      say: S sėdimą=sedentary darbą=job dirbantys=work+PARTICIPLE [ žmonės=people ] | T dažnai=often>tend@tendency-with(dažnai) | V kenčia=suffer | O nuo=from:nuo nugaros=back-body skausmų=pain ir=and nuovargio=fatigue .
      also:
        - O T V S / T S V O
        - žmonės, dirbantys sėdimą darbą, dažnai kenčia nuo nugaros skausmų ir nuovargio.
        - dirbantys sėdimą darbą žmonės dažnai kenčia nuo nugaros skausmų ir nuovargio.
        - sėdimą darbą dirbantys žmonės dažnai kenčia nuo nuovargio ir nugaros skausmų.
    tendencies-and-appearances.2:
      say: V atrodo=seem@seeming-with(atrodo) , | L2 [ kad=that-clause ] | S2 naujasis=new+DEFINITE vaistas=medicine | V2 malšina=alleviate | O2 skausmą=pain | V3 nesukeldamas=without+cause+CONVERB | O3 rimto=serious šalutinio_poveikio=side-effect .
      clauses: 2=S 3=under-2
      also:
        - V , L2 S2 (V2 O2) V3 O3 / V , L2 S2 V3 O3 V2 O2 / S2 , V , (V2 O2) V3 O3 ~L2
        - V , L2 V3 O3 S2 V2 O2
      not: malšina > malšinti / malšinu / malšiname @verb-agrees
    tendencies-and-appearances.3:
      say: S [ aš=i ] | V esu=be | C linkusi=prone>tend@tendency-with(linkusi) | Vb pasikliauti=rely>trust | O [ savo=my:savo ] intuicija=intuition , | L2 kai=when-link | V2 reikia=must:reikėti | M2 greitai=quickly | V2b apsispręsti=decide:apsispręsti .
      also:
        - S V C Vb O , L2 (V2 (M2 V2b) / V2b V2 M2) / L2 (V2 (M2 V2b) / V2b V2 M2) , S V C Vb O
        - S C Vb O , L2 (V2 (M2 V2b) / V2b V2 M2) / L2 (V2 (M2 V2b) / V2b V2 M2) , S C Vb O ~V
        - S , L2 V2 (M2 V2b) , V C Vb O
      not: linkusi pasikliauti > linkęs pasikliauti @form-matches-speaker / linkusi pasikliauju / linkusi pasikliaudama @verb-form-after(linkusi,INFINITIVE)
    tendencies-and-appearances.4:
      say: S šis=this paveikslas=painting , | X regis=seem:regis@seeming-with(regis) , | V vaizduoja=portray | O iš=from laukų=field+PLURAL grįžtančią=return+PARTICIPLE valstiečių=peasant+PLURAL šeimą=family .
      also:
        - X , S V O / S V , X , O
        - šis paveikslas, regis, vaizduoja valstiečių šeimą, grįžtančią iš laukų.
        - regis, šis paveikslas vaizduoja valstiečių šeimą, grįžtančią iš laukų.
        - šis paveikslas, regis, vaizduoja grįžtančią iš laukų valstiečių šeimą.
        - regis, šis paveikslas vaizduoja grįžtančią iš laukų valstiečių šeimą.
    tendencies-and-appearances.5:
      say: S mokiniai=student:mokinys+PLURAL | V [ yra=be ] | C labiau=more:labiau linkę=prone>likely@tendency-with(linkę) | Vb užsisvajoti=daydream , | L2 kai=when-link | S2 pamokos=lesson+PLURAL | C2 ilgos=long ir=and monotoniškos=monotonous .
      also:
        - L2 S2 C2 , S V C Vb / S C Vb , L2 S2 V C2 / L2 S2 V C2 , S C Vb
        - mokiniai yra labiau linkę užsisvajoti, kai pamokos monotoniškos ir ilgos.
        - S , L2 S2 C2 , V C Vb
      not: linkę užsisvajoti > linkęs užsisvajoti @plural-form / linkę užsisvajoja / linkę užsisvajodami @verb-form-after(linkę,INFINITIVE)
    partial-denial.1:
      say: S brangios=expensive medžiagos=material+PLURAL | X nebūtinai=not+necessarily@partial-denial-with(nebūtinai) | V [ yra=be ] | C patvaresnės=durable+more | M už=than:už pigias=cheap .
      also:
        - S V X C M / X S V C M
        - S M X V C
      not: nebūtinai > nebūtinas / nebūtini / nebūtiną @form-needed(ADVERBIAL)
    partial-denial.2:
      say: V nėra=not+be@partial-denial-with(nėra_taip\,_kad) | C taip=thus , | L2 kad=that-clause | V2 būčiau=be+i+CONDITIONAL | C2 ciniška=cynical , – | E3 [ man=i+DATIVE ] | X3 tiesiog=simply | V3 reikia=need | O3 patikimų=credible įrodymų=evidence .
      clauses: 2=S 3=main
      also: (V C) , L2 (V2 C2) , – (E3 X3) V3 O3 / V C , L2 V2 C2 , – E3 V3 X3 O3
    partial-denial.3:
      say: S ne=not@partial-denial-with(ne_viskas) viskas=everything , | O2 ką=RELATIVE+ACCUSATIVE | S2 įmonė=company | V2 gali=can | V2b daryti=do | M2@focus-last teisėtai=legally , | V [ yra=be ] | C etiška=ethical+NEUTER .
      clauses: 2=in-S
      also: S , O2 S2 (V2 M2) V2b , V C / C V S , O2 S2 V2 (V2b M2) / S , O2 M2 V2 V2b S2 , V C
      not: ne viskas > nei viskas / nė viskas @partial-denial-with(ne_viskas) / ne viską @subject-case(NOMINATIVE)
    partial-denial.4:
      say: S [ mes=we ] | V nesame=not+be | M visiškai=entirely@partial-denial-with(nesame_visiškai) | C įsitikinę=convinced , | L2 kad=that-clause | S2 pranašumai=advantage+PLURAL | V2 nusveria=outweigh | O2 trūkumus=drawback+PLURAL .
      clauses: 2=O
      also:
        - S V M C , L2 S2 O2 V2
        - S V M C , L2 O2 V2 S2 / L2 S2 V2 O2 , S V M C
    partial-denial.5:
      say: S daugiausia=most:daugiausia išmanantys=knowledgeable ekspertai=expert+PLURAL | T ne=not@partial-denial-with(ne_visada) visada=always | V [ yra=be ] | C geriausi=good+SUPERLATIVE mokytojai=teacher+PLURAL .
      also: T S V C / S V T C
      not: ne visada > nei visada / nė visada / be visada @partial-denial-with(ne_visada)
    story.1:
      say: S sunerimęs=apprehensive Leo=leo | V paprašė=ask-request | R Saros=sara | O atviros=candid nuomonės=opinion apie=about pirmąjį=first savo=his:savo romano=novel skyrių=chapter .
    story.2:
      say: V nesakau=not+say+i , | L2 kad=that-clause | S2 skyrius=chapter | C2 blogas=bad , | L3 bet=but | S3 tavo=your herojė=heroine | T3 dažnai=often>tend | V3 būna=be | C3 baisiai=terribly sarkastiška=sarcastic .
      clauses: 2=O 3=main
    story.3:
      say: S tai=that:tai | X nebūtinai=not+necessarily | C yda=flaw , | L2 juk=because:juk | S2 ji=she | X2 dar_ir=also:dar_ir | T2 kasdien=every+day:kasdien | V2 gelbsti=save | O2 gyvybes=life:gyvybė .
    story.4:
      say: S Sara=sara | V skaitė=read | M toliau=far+COMPARATIVE>continue | L2 ir=and | V2 sužinojo=discover:sužinoti , | L3 kad=that-clause | S3 herojė=heroine | V3 turi=have | O3 užmaršų=forgetful vyrą=husband su=with gitara=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X gerai_pagalvojus=on-reflection , | S ji=she | V atrodo=seem | C labai=very įžvalgi=perceptive , begalinės=immense kantrybės=patience moteris=woman .
  questions:
    - Ką Sara iš pradžių kritikuoja? | Herojės sarkazmą. | Lėtą siužetą. | Ilgus aprašymus.
    - Kodėl Sara pakeičia nuomonę? | Ji atpažįsta save. | Leo perrašo skyrių. | Omaras pagiria knygą.

negotiating:
  title: Derybos
  patterns:
    setting-terms:
      name: Susitarimo sąlygos
      shape:
        - S V O su sąlyga , kad S V+s O
        - S V O , jeigu tik S V+s O
      notes: provided-with(su_sąlyga\,_kad) provided-with(jeigu_tik) tense-matches-time
    taking-precautions:
      name: Kaip apsidrausti nuo nesėkmės
      shape:
        - S V O , jei kartais S V+tų
        - S V O , kitaip S V+s
      notes: in-case-with(jei_kartais) otherwise-with(kitaip)
  sentences:
    setting-terms.1:
      say: S [ mes=we ] | V pasirašysime=sign+FUTURE | O sutartį=contract | L2 su_sąlyga=on-condition-that@provided-with(su_sąlyga\,_kad) , kad=that-clause | V2 sutaisysite=repair:sutaisyti+you+FUTURE | O2 vandentiekį=plumbing .
      also:
        - (S (V O) / O S V) L2 (V2 O2) / L2 V2 O2 , S (V O)
        - L2 (V2 O2) , (S (V O) / O S V)
      not: kad sutaisysite > kad sutaisyti @form-needed(FUTURE) / kas sutaisysite @fixed-pair(su_sąlyga,kad) / kad sutaisysi @form-matches-listener
    setting-terms.2:
      say: S [ aš=i ] | V apsikeisiu=swap+FUTURE | M su=with tavimi=you | O pamainomis=shift+PLURAL , | L2 jeigu_tik=provided-that@provided-with(jeigu_tik) | T2 iš_anksto=beforehand | V2 pasakysi=tell+you+FUTURE | R2 vadovei=manager:vadovė .
      also:
        - S (V M O) , L2 (T2 V2 R2) / L2 (T2 V2 R2) , S (V M O)
        - (M S (V O) / O S (V M)) , L2 (T2 V2 R2)
    setting-terms.3:
      say: S lankytojai=visitor+PLURAL | V gali=may-allowed | Vb įeiti=enter | P į=into laboratoriją=laboratory | L2 su_sąlyga=on-condition-that@provided-with(su_sąlyga\,_kad) , kad=that-clause | V2 laikysis=comply+FUTURE | O2 saugos=safety taisyklių=rule+PLURAL .
      also: (S V Vb P / (S P) V Vb / Vb P S V) L2 (V2 O2) / L2 V2 O2 , S V Vb P
      not: kad laikysis > kad laikytis @form-needed(FUTURE) / kas laikysis / ar laikysis @fixed-pair(su_sąlyga,kad)
    setting-terms.4:
      say: S ji=she | V paliko=bequeath | O [ savo=her:savo ] namą=house | R miestui=town | L2 su_sąlyga=on-condition-that@provided-with(su_sąlyga\,_kad) , kad=that-clause | S2 jis=it:jis | V2 taps=become+FUTURE | C2 biblioteka=library+INSTRUMENTAL .
      also:
        - (S (V O R) / O S V R) L2 S2 V2 C2
        - (S (V O R) / O S (V R) / R S V O) L2 S2 (V2 C2) / L2 S2 V2 C2 , S (V O R)
      not: taps > tapti @form-needed(FUTURE) / tapo @tense-matches-time / tapsiu @verb-agrees
    setting-terms.5:
      say: S bankas=bank | V finansuos=finance-verb+FUTURE | O projektą=project , | L2 jeigu_tik=provided-that@provided-with(jeigu_tik) | O2 jį=it:jis | V2 prižiūrės=oversee+FUTURE | S2@new-subject-last patyręs=experienced inžinierius=engineer .
      also:
        - (S (V O) / O S V) , L2 (O2 V2 S2 / S2 (O2 V2)) / L2 O2 V2 S2 , S (V O) / L2 O V2 S2 , S (O2 V)
        - L2 S2 (O2 V2) , S (V O) / L2 (S2 V2 O / O V2 S2) , S (O2 V)
    taking-precautions.1:
      say: V pasilikite=keep+IMPERATIVE | O sutarties=agreement kopiją=copy | M [ tam=that atvejui=case>in-case@in-case-with(tam_atvejui\,_jei) ] , | L2 jei=if>in-case | S2 rangovas=contractor | V2 persigalvotų=change-mind+CONDITIONAL .
      also:
        - (V O) M , L2 (S2 V2) / M , L2 S2 V2 , V O
        - M , L2 (S2 V2) , (V O)
      not: persigalvotų > persigalvoti @form-needed(CONDITIONAL) / persigalvotumėte / persigalvočiau @verb-agrees
    taking-precautions.2:
      say: S [ mes=we ] | V turime=must | Vb patvirtinti=confirm | O užsakymą=booking | T šiandien=today , | L2 kitaip=otherwise@otherwise-with(kitaip) | V2 prarasime=forfeit+we+FUTURE | O2 užstatą=deposit .
      clauses: 2=main
      also:
        - (S V (Vb O T) / (S T) V Vb O / (S O) (V Vb) T) , L2 (V2 O2)
        - ((S T) (V O Vb / O V Vb) / (S O) (V T) Vb) , L2 (V2 O2)
      not: kitaip prarasime > kitaip praradome @tense-matches-time / kitoks prarasime / kitas prarasime @otherwise-with(kitaip)
    taking-precautions.3:
      say: S [ aš=i ] | V atsinešiau=bring:atsinešti | O kelis=a-few pavyzdžius=sample+PLURAL , | L2 jei_kartais=in-case@in-case-with(jei_kartais) | S2 klientai=client+PLURAL | V2 norėtų=want+CONDITIONAL | V2b palyginti=compare | O2 spalvas=color+PLURAL .
      also:
        - S (V O) , L2 S2 V2 (V2b O2) / L2 S2 V2 V2b O2 , S V O
        - O S V , L2 S2 V2 (V2b O2)
      not: norėtų > norėti / norėdami @form-needed(CONDITIONAL) / norėčiau @verb-agrees
    taking-precautions.4:
      say: P šiame=this turguje=market+in | V reikia=must:reikėti | Vb derėtis=haggle , | L2 kitaip=otherwise@otherwise-with(kitaip) | V2 sumokėsi=pay:sumokėti+you+FUTURE | M2 dvigubai=twice:dvigubai [ daugiau=more ] .
      clauses: 2=main
      also: (P V Vb) , L2 (V2 M2)
    taking-precautions.5:
      say: X prašome=ask-request:prašyti>please | M aiškiai=clearly | V suformuluoti=formulate | O [ savo=your:savo ] reikalavimus=requirement+PLURAL , | L2 antraip=otherwise:antraip@otherwise-with(antraip) | T2 nuo=from:nuo [ pat=EMPHASIS ] pradžių=outset | V2 kils=arise+FUTURE>exist | S2@new-subject-last nesusipratimų=misunderstanding+PLURAL .
      clauses: 2=main
      also: (X (M V O) / O X (V M)) , L2 (T2 V2 S2)
    story.1:
      say: S Mija=mia | V norėjo=want | Vb išsinuomoti=rent-verb | O tuščią=empty pono_Silvos=mr-silva dirbtuvę=workshop , | L2 bet=but | V2 bijojo=fear-verb , | L3 kad=that-clause | S3 kaina=price | V3 bus=be | C3 neįkandama=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S ji=she | V paruošė=prepare | O įmantrią=elaborate kalbą=speech , | L2 jei_kartais=in-case | V2 tektų=must:tekti | M2 su=with juo=he | V2b derėtis=haggle .
    story.3:
      say: V galite=may-allowed+you | O ja=it:ji | Vb naudotis=use | M nemokamai=for-free | L2 su_sąlyga=on-condition-that , kad=that-clause | T2 sekmadieniais=sunday | V2 gersite=drink+you | M2 su=with manimi=i | O2 arbatą=tea .
    story.4:
      say: V turite=must+you | Vb leisti=let | R man=i | Vc atnešti=bring | O tortą=cake , | L2 kitaip=otherwise | V2 negalėsiu=not+can+i | V2b priimti=accept | O2 jūsų=your:jūsų pasiūlymo=offer-noun .
      clauses: 2=main
    story.5:
      say: S jų=their sekmadienio=sunday arbatėlė=tea:arbatėlė | V tapo=become | C vieninteliu=only-adj susitikimu=appointment:susitikimas , | P2 į=to kurį=RELATIVE | S2 Mija=mia | T2 niekada=never | V2 nevėluodavo=not+late:vėluoti .
      clauses: 2=in-C
  questions:
    - Ko ponas Silva nori mainais? | Draugijos sekmadieniais. | Pagalbos sode. | Nedidelio nuomos mokesčio.
    - Ką Mija būtinai nori daryti? | Atnešti tortą. | Nudažyti sienas. | Pasirašyti sutartį.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Vienas įvykis iškart po kito
      shape:
        - vos tik S V , S V
        - nespėjo S V+ti , o S jau V
      notes: as-soon-as-with(vos_tik) as-soon-as-with(nespėjo) clause-before-main
    not-until-then:
      name: Tik tada ir ne anksčiau
      shape:
        - tik V+ęs S V
        - S V tik tada , kai S V
      notes: only-after-with(tik) particle-before-focus(tik)
      forms:
        - kai sumokėjau → tik sumokėjęs
        - kai išsisklaidė rūkas → tik išsisklaidžius rūkui
  sentences:
    instant-succession.1:
      say: L2 vos=barely>no-sooner@as-soon-as-with(vos_tik) [ tik=only ] | V2 įlipome=climb:įlipti+we | P2 į=into kanoją=canoe , | S ji=it:ji | V ėmė=begin:imti | Vb skęsti=sink-verb .
      also:
        - L2 P2 V2 , S V Vb / S V Vb , L2 V2 P2
        - L2 (V2 P2) , S (V Vb)
        - tik įlipome į kanoją, ji ėmė skęsti.
      not: įlipome > įlipsime @tense-matches-time / įlipti @verb-agrees / įlipome negu @word-not-needed(negu)
    instant-succession.2:
      say: L2 vos=barely>no-sooner@as-soon-as-with(vos_tik) [ tik=only ] | S2 audra=storm | V2 pasiekė=reach | O2 miestą=town , | V@verb-before-new-subject ėmė=begin:imti | Vb mirgėti=flicker | S@new-subject-last šviesos=light-lamp+PLURAL .
      also:
        - L2 (S2 V2 O2 / O2 V2 S2) , (S V-Vb) / (S V-Vb) , L2 (S2 V2 O2 / O2 V2 S2)
        - L2 S2 O2 V2 , (S V-Vb)
        - tik audra pasiekė miestą, ėmė mirgėti šviesos.
      not: pasiekė > pasieks / pasiekia @tense-matches-time / pasiekti @verb-agrees
    instant-succession.3:
      say: L2 vos=hardly@as-soon-as-with(vos) | V2 atidariau=open+i | O2 vartus=gate , | O mane=i | V@verb-before-new-subject užpuolė=attack | S@new-subject-last įniršusi=ferocious žąsis=goose .
      also: L2 (V2 O2) , (O V S) / (O V S / S (O V)) , L2 V2 O2
      not: atidariau > atidarysiu @tense-matches-time / atidaryti @verb-agrees / atidaręs @word-for-this-sense(atidariau,atidaręs)
    instant-succession.4:
      say: L2 vos=barely>no-sooner@as-soon-as-with(vos_tik) [ tik=only ] | S2 jie=they | V2 nusipirko=buy:nusipirkti | O2 akcijų=share-stock+PLURAL , | S kaina=price | M [ smarkiai=heavily>plummet ] | V smuko=plummet .
      also:
        - L2 S2 (V2 O2) , (S M-V) / S M V , L2 S2 V2 O2
        - L2 S2 (V2 O2) , S V M
        - L2 (V2 O2) , (S M-V) ~S2
    instant-succession.5:
      say: V@emphasis-first nespėjo=not+manage:spėti>barely@as-soon-as-with(nespėjo) | S Tomas=tom | Vb padėti=put | O žuvies=fish | P ant=on stalo=table , | L2 o=and:o>when-link | S2 katė=cat | T2 jau=already | V2 puolė=pounce | P2 prie=at jos=it:ji .
      clauses: 2=main
      also:
        - (V S) (Vb O P) , L2 S2 T2 (V2 P2)
        - (V S) (Vb O P) , L2 (P2 (S2 T2-V2) / S2 P2 T2 V2 / T2 S2 (V2 P2))
    not-until-then.1:
      say: X2@particle-before-focus(tik) tik=only@only-after-with(tik) | V2 sumokėjęs=pay:sumokėti+after+PARTICIPLE | S [ aš=i ] | V supratau=realize , | M3 koks=how:koks | V3 buvau=be+i | C3 naivus=naive .
      clauses: 3=O
      also:
        - (X2-V2 S) V , M3 (V3 C3) / S V , M3 (V3 C3) , X2 V2 / M3 (V3 C3) , S V X2 V2
        - X2 V2 V , M3 (S V3 C3 / C3 S V3)
      not: sumokėjęs > sumokėjusi @form-matches-speaker / po sumokėti / sumokėti @form-needed(PARTICIPLE)
    not-until-then.2:
      say: X2@particle-before-focus(tik) tik=only>until@only-after-with(tik) | V2@clause-before-main išsisklaidžius=clear-disperse+CONVERB | E2@doer-after-verb rūkui=fog+DATIVE | S [ mes=we ] | V pamatėme=see:pamatyti | O pilies=castle siluetą=silhouette .
      also:
        - X2 (V2 E2) S V O / (S V O / (S O) V) X2 (V2 E2)
        - X2 (V2 E2) S O V
      not: rūkui > rūkas / rūką / rūko @form-needed(DATIVE)
    not-until-then.3:
      say: T tik=only@only-after-with(tik_po) po=after ilgo=long tyrimo=investigation | S direktorius=director | V prisipažino=admit:prisipažinti | V2 ėmęs=take+PARTICIPLE | O2 kyšius=bribe+PLURAL .
      clauses: 2=O
      also: (T S) V (V2 O2) / S V V2 O2 T / (V2 O2) S V T
      not: ilgo tyrimo > ilgą tyrimą / ilgas tyrimas / ilgam tyrimui @preposition-takes-case(po,GENITIVE)
    not-until-then.4:
      say: S šios=this sėklos=seed+PLURAL | V nesudygs=not+sprout+FUTURE | T [ tol=until:tol ] , | L2 kol=until@until-with(kol) | S2 dirva=soil | V2 nebus=not+be+FUTURE@empty-negative(kol) | C2 pakankamai=enough šilta=warm .
      also:
        - S (V T) , L2 S2 V2 C2 / L2 S2 V2 C2 , (T S) V
        - (T S) V , L2 S2 V2 C2 / S (V T) , L2 V2 C2 S2 / L2 S2 V2 C2 , T V S
    not-until-then.5:
      say: O@topic-first visą=whole panoramą=panorama | V pamatysite=see:pamatyti+you-plural+FUTURE | T@focus-last tik=only@only-after-with(tik_tada\,_kai) [ tada=then ] , | L2 kai=when-link | V2 pasieksite=reach+you-plural+FUTURE | O2 viršūnę=summit .
      also:
        - (O V) T , L2 (V2 O2) / T , L2 (V2 O2) , V O
        - T , L2 (V2 O2) , O V / (T V O / O T V) , L2 (V2 O2)
    story.1:
      say: L2 vos=no-sooner:vos | V2 pasiekęs=reach+PARTICIPLE | O2 tiltą=bridge , | S Leo=leo | P upėje=river+in | V pamatė=see:pamatyti | O mažą=small ranką=hand .
    story.2:
      say: S jis=he | M instinktyviai=instinctively | V nėrė=plunge | P į=into ledinį=icy vandenį=water | L2 ir=and | M2 įnirtingai=fiercely | V2 kovojo=fight | O2 su=with>against srove=current-water .
      clauses: 2=main
    story.3:
      say: X2@particle-before-focus(tik) tik=only | V2 parplaukęs=swim:parplaukti+back+PARTICIPLE | S jis=he | V pastebėjo=notice , | L3 kad=that-clause | V3 išgelbėjo=rescue | O3 didelę=large lėlę=doll .
      clauses: 3=O
    story.4:
      say: S padėtis=situation | V atrodė=seem | C juokinga=ludicrous , | L2 kol=until | P2 prie=at>toward jo=he | M2 verkdama=cry>tear | V2@verb-before-new-subject atbėgo=run:atbėgti | S2 mažoji=small Saros=sara dukra=daughter .
    story.5:
      say: S ji=she | T visą=all dieną=day | V ieškojo=search | O šios=this lėlės=doll , | L2 tad=so:tad | T2 dabar=now | S2 tu=you – | C2 jos=her didvyris=hero:didvyris .
      clauses: 2=main
  questions:
    - Ką Leo ištraukė iš upės? | Lėlę. | Vaiką. | Šunį.
    - Ką šis žygdarbis labiausiai nudžiugino? | Saros dukrą. | Jaunesnę Tomo seserį. | Mijos viršininkę.

likeness:
  title: Panašumas
  patterns:
    imagined-likeness:
      name: Lyginimas su įsivaizduojamu dalyku
      shape:
        - S V , tarsi S V+tų
        - S V , lyg S būtų V+ęs
      notes: as-if-with(tarsi) as-if-with(lyg) subjunctive-for-unreal
    drawing-a-parallel:
      name: Sugretinimas
      shape: kaip S V O , taip S V O
      notes: just-as-with(kaip_…_taip) fixed-pair(kaip,taip) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S jis=he | V kalba=talk:kalbėti | M su=with kolegomis=colleague+PLURAL | Mb [ taip=thus ] , | L2 tarsi=as-if@as-if-with(tarsi) | S2 jie=they | V2 būtų=be+CONDITIONAL | C2 jo=his pavaldiniai=subordinate+PLURAL .
      also:
        - (S (V M Mb) / M S V Mb) , L2 S2 V2 C2
        - S (V M Mb) , L2 S2 C2 ~V2
        - (S (V M Mb) / M S (V Mb)) , L2 (S2 C2 V2 / V2 C2) ~S2
      not: būtų > būti / bus @verb-form-after(tarsi,CONDITIONAL) / būtume @verb-agrees
    imagined-likeness.2:
      say: S ji=she | M pasipūtėliškai=smugly | V nusišypsojo=smile:nusišypsoti , | L2 lyg=as-if:lyg@as-if-with(lyg) | T2 nuo=from:nuo [ pat=EMPHASIS ] pradžių=beginning | V2 būtų=be+CONDITIONAL | V2b žinojusi=know+PARTICIPLE | O2 atsakymą=answer-noun .
      also:
        - S (M V) , L2 ((T2 V2-V2b O2) / V2 T2 V2b O2)
        - S (M V) , L2 O2 V2 T2 V2b
      not: žinojusi > žinojo / žinoti @form-needed(PARTICIPLE) / žinojęs @verb-agrees-gender
    imagined-likeness.3:
      say: M kodėl=why | V žiūri=look+you | O į=to mane=i | Mb [ taip=thus ] , | L2 lyg=as-if:lyg@as-if-with(lyg) | V2 būčiau=be+i+CONDITIONAL | V2b pasakęs=say:pasakyti+PARTICIPLE | O2 ką_nors=something:kas_nors netaktiško=insensitive ?
      also:
        - M (V O Mb) , L2 V2 (V2b O2)
        - M (V O Mb) , L2 O2 V2 V2b
    imagined-likeness.4:
      say: S sena=old skalbyklė=washing-machine | V dunda=rumble | M [ taip=thus ] , | L2 tarsi=as-if@as-if-with(tarsi) | P2 per=through virtuvę=kitchen | V2@verb-before-new-subject važiuotų=pass:važiuoti+CONDITIONAL | S2@new-subject-last traukinys=train .
      also: S (V M) , L2 (P2 V2 S2)
    imagined-likeness.5:
      say: S [ mes=we ] | V naudojame=use:naudoti | O vandenį=water | M [ taip=thus ] , | L2 tarsi=as-if@as-if-with(tarsi) | S2 [ mūsų=our ] planetos=planet ištekliai=resource | V2 būtų=be+CONDITIONAL | C2 neišsemiami=limitless .
      also:
        - (S O) V M , L2 S2 V2 C2
        - S (M V O / O M V) , L2 S2 V2 C2
      not: būtų > būti / bus @verb-form-after(tarsi,CONDITIONAL) / būtume @verb-agrees
    drawing-a-parallel.1:
      say: L2 kaip=just-as@just-as-with(kaip_…_taip) | E2 bėgikui=runner+DATIVE | V2 reikia=need | O2 ištvermės=stamina , | L@correlative-opens-main(taip) taip=thus | E rašytojui=writer+DATIVE | V reikia=need | O kantrybės=patience .
      also:
        - L2 E2 V2 O2 , L E – O / E V O L , L2 E2 V2 O2 / E V O , L2 E2 V2 O2 / E V O L , L2 E2 O2 / E V O , L2 E2 O2 ~V ~V2 ~L
        - L2 E2 O2 , L E V O ~V2
      not: taip > toks / negu / tuo @fixed-pair(kaip,taip)
    drawing-a-parallel.2:
      say: L2 kaip=just-as@just-as-with(kaip_…_taip_ir) | S2 daina=song , | L@correlative-opens-main(taip) taip=thus | S ir=also:ir pažįstamas=familiar kvapas=smell-noun | V gali=can | Vb sužadinti=evoke | O prisiminimus=memory-recollection+PLURAL .
      also:
        - L2 S2 V Vb O , L S / O V Vb L2 S2 , L S
        - pažįstamas kvapas, kaip ir daina, gali sužadinti prisiminimus.
        - kaip ir daina, pažįstamas kvapas gali sužadinti prisiminimus.
        - pažįstamas kvapas gali sužadinti prisiminimus, kaip ir daina.
        - pažįstamas kvapas gali sužadinti prisiminimus taip, kaip ir daina.
        - pažįstamas kvapas gali sužadinti prisiminimus taip, kaip daina.
    drawing-a-parallel.3:
      say: L2 kaip=just-as@just-as-with(kaip_…_taip) | S2 parazitai=parasite+PLURAL | V2 silpnina=weaken | O2 medį=tree , | L@correlative-opens-main(taip) taip=thus | S apgaulė=deceit | V silpnina=weaken | O draugystę=friendship .
      also:
        - L2 S2 V2 O2 , L S – O / S V O L , L2 S2 V2 O2 / S V O , L2 S2 V2 O2 / S V O L , L2 S2 O2 / L2 O2 V2 S2 , L O V S ~V ~V2 ~L
        - L2 S2 O2 , L S V O / L2 S2 O2 V2 , L S O V ~V2
      not: taip > toks / negu / tuo @fixed-pair(kaip,taip)
    drawing-a-parallel.4:
      say: L2 kaip=just-as@just-as-with(kaip_…_taip) | S2 aš=i | V2 mokiausi=learn:mokytis | P2 iš=from [ savo=my:savo ] pirmtakės=predecessor:pirmtakė , | L@correlative-opens-main(taip) taip=thus | S jūs=you:jūs | V mokysitės=learn:mokytis+FUTURE | P iš=from manęs=i .
      also:
        - L2 S2 (V2 P2) , L S (V P) / S V P L , L2 S2 V2 P2
        - S (V P) , L2 S2 V2 P2 ~L
        - L2 S2 (V2 P2) , S (V P) ~L
      not: kaip > koks / negu / kuo @fixed-pair(kaip,taip)
    drawing-a-parallel.5:
      say: E vaikams=child+PLURAL+DATIVE | V reikia=need>rely | O tėvų=parent paguodos=reassurance | M [ taip=thus ] , | L2 kaip=just-as@just-as-with(taip\,_kaip) | E2 augalams=plant+PLURAL+DATIVE | V2 reikia=need>rely | O2 šviesos=light .
      also:
        - E (V O) M , L2 E2 (V2 O2 / O2) / L2 E2 V2 O2 , M E (V O / O) ~V2 ~V
        - L2 E2 O2 , M E V O ~V2
    story.1:
      say: S naujoji=new Tomo=tom mokinė=apprentice:mokinė | V spoksojo=stare | O į=to pridegusį=burn:pridegti padažą=sauce , | L2 lyg=as-if:lyg | V2 būtų=be+CONDITIONAL | V2b atėjusi=come>end-verb | S2@new-subject-last pasaulio=world pabaiga=ending .
    story.2:
      say: L2 kaip=just-as | S2 vaikas=child | V2 mokosi=learn:mokytis | V2b vaikščioti=walk:vaikščioti | M2 griūdamas=fall:griūti , | L@correlative-opens-main(taip) taip=thus | S virėjas=cook-noun | V mokosi=learn:mokytis | M iš=from klaidų=mistake .
    story.3:
      say: S jis=he | V ištraukė=take-out | O visiškai=completely juodą=black keptuvę=frying-pan , | V2 laikydamas=hold+CONVERB | O2 ją=it:ji | M2 tarsi=as-if brangakmenį=gem .
    story.4:
      say: O@topic-first šitą=this:šitas | V prideginau=burn+i | T pirmąją=first savo=my:savo , kaip=as virėjo=cook-noun , darbo=work-noun dieną=day , | L2 ir=and | E2 ugniagesiams=firefighter | V2 teko=must:tekti | V2b atvažiuoti=come:atvažiuoti | T2 dukart=twice .
      clauses: 2=main
    story.5:
      say: S ji=she | V nusijuokė=laugh:nusijuokti | L2 ir=and | V2 pradėjo=begin | M2 iš_naujo=again:iš_naujo , | L3 o=and:o | P3 virš=over viryklės=stove | T3 dabar=now | V3@verb-before-new-subject kabo=hang | S3@new-subject-last dvi=two juodos=black keptuvės=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Kodėl mokinė nusiminė? | Ji pridegino padažą. | Ji sudaužė lėkštę. | Tomas ją aprėkė.
    - Kas sugadino senąją keptuvę? | Tomas. | Omaras. | Nina.

degrees:
  title: Laipsniai
  patterns:
    even-less-likely:
      name: Kas dar mažiau tikėtina
      shape:
        - S ne+V O , ką jau kalbėti apie O
        - S ne+V O , o juo labiau O
      notes: let-alone-with(ką_jau_kalbėti_apie) let-alone-with(juo_labiau) preposition-takes-case(apie,ACCUSATIVE)
    correcting-an-impression:
      name: Klaidingo įspūdžio taisymas
      shape:
        - S toli gražu ne+V – priešingai , V O
        - S V ne tiek C , kiek C
      notes: far-from-with(toli_gražu_ne) not-so-much-with(ne_tiek_…_kiek)
  sentences:
    even-less-likely.1:
      say: S Omaras=omar | X vos=barely | V sugeba=can:sugebėti | Vb išvirti=boil | O kiaušinį=egg , | L2 ką_jau_kalbėti=let-alone@let-alone-with(ką_jau_kalbėti_apie) | O2@focus-last apie=about įmantrią=elaborate vakarienę=dinner .
      clauses: 2=main
      also:
        - (S X V O Vb / S O X V Vb) , L2 O2
        - O S X V Vb , L2 O2
      not: įmantrią vakarienę > įmantri vakarienė / įmantrios vakarienės / įmantriai vakarienei @preposition-takes-case(apie,ACCUSATIVE)
    even-less-likely.2:
      say: S [ aš=i ] | V neturiu=not+have | O laiko=time | V2 perskaityti=read:perskaityti+INFINITIVE | X2@particle-before-focus(net) [ net=even ] | O2 santraukos=synopsis , | L3 ką_jau_kalbėti=let-alone@let-alone-with(ką_jau_kalbėti_apie) | O3@focus-last apie=about visą=whole scenarijų=screenplay .
      clauses: 2=in-O 3=main
      also: (S V O X2 (V2 O2) / S (X2 V) O V2 O2 / (S X2-O2) (V2 V-O)) , L3 O3
      not: visą scenarijų > viso scenarijaus / visas scenarijus / visam scenarijui @preposition-takes-case(apie,ACCUSATIVE)
    even-less-likely.3:
      say: S [ mes=we ] | V neišgalime=not+afford | Vb [ nusipirkti=buy:nusipirkti ] | O buto=apartment priemiestyje=suburb+in>suburban , | L2 [ o=and:o ] juo_labiau=let-alone:juo_labiau@let-alone-with(juo_labiau) | O2@focus-last namo=house pakrantėje=waterfront+in .
      clauses: 2=main
      also: (S O) (V Vb) , L2 O2
      not: namo > namas / namui / namu @negation-case(GENITIVE)
    even-less-likely.4:
      say: S net=even profesionalas=professional-noun | V negalėtų=not+can+CONDITIONAL | Vb dirbti=work | M taip=so-degree>such tiksliai=precisely:tiksliai>precision , | L2 ką_jau_kalbėti=let-alone@let-alone-with(ką_jau_kalbėti_apie) | O2@focus-last apie=about mėgėją=amateur .
      clauses: 2=main
      also: (S (V Vb M) / (M Vb) V S / M V Vb S) , L2 O2
    even-less-likely.5:
      say: S jis=he | T niekada=never | V neparodė=not+show | O [ jokio=none>any ] apgailestavimo=remorse , | L2 [ o=and:o ] juo_labiau=let-alone:juo_labiau@let-alone-with(juo_labiau) | V2 neatsiprašė=not+apologize | O2 už=for:už [ savo=his:savo ] nedovanotiną=inexcusable elgesį=behavior .
      clauses: 2=main
      also:
        - (T S V O / (S O) T V) , L2 V2 O2
        - jis niekada neparodė jokio apgailestavimo, o juo labiau neatsiprašė už nedovanotiną savo elgesį.
        - S T V O , L2 O2 V2
    correcting-an-impression.1:
      say: S kaimo_gyventojai=villager+PLURAL | X toli_gražu=far-from@far-from-with(toli_gražu_ne) | V nebuvo=not+be | C priešiški=hostile – | L2 [ priešingai=but-rather:priešingai ] , | V2 pakvietė=invite | O2@object-after-verb mus=we | M2 kartu=together>share | V2b pavalgyti=eat:pavalgyti>meal .
      clauses: 2=main
      also:
        - S X V C – L2 , (V2 O2) (M2 V2b)
        - S C X V – L2 , (V2 O2) (M2 V2b)
    correcting-an-impression.2:
      say: S šio=this žiedo=ring vertė=value | V [ yra=be ] | C ne=not tiek=so-degree:tiek@not-so-much-with(ne_tiek_…_kiek) finansinė=financial , | Cb kiek=as:kiek sentimentali=sentimental .
      not: kiek > negu / už / kad @fixed-pair(ne_tiek,kiek)
    correcting-an-impression.3:
      say: S šios=this biurokratinės=bureaucratic procedūros=procedure+PLURAL | X@particle-before-focus(ne_tik) ne=not>far-from@far-from-with(ne_tik_ne-) tik=only | V netaupo=not+save-economize | O laiko=time , | L2 bet=but [ ir=also:ir ] | M2 nepaprastai=enormously | V2 apsunkina=complicate | O2 [ mūsų=our ] darbą=work-noun .
      clauses: 2=main
      also:
        - S (X (V O) / O X V) , L2 (M2-V2 O2)
        - S X (V O) , L2 (M2 O2 V2 / V2 O2 M2)
      not: laiko > laiką / laikas / laikui @negation-case(GENITIVE)
    correcting-an-impression.4:
      say: O@topic-first jos=her sėkmę=success | V lemia=lead-to>come | S ne=not tiek=so-degree:tiek@not-so-much-with(ne_tiek_…_kiek) laimė=luck , | Sb@focus-last kiek=as:kiek sąžiningas=conscientious darbas=work-noun .
      also:
        - S , Sb V O
        - S V O , Sb
      not: kiek > negu / už / kad @fixed-pair(ne_tiek,kiek)
    correcting-an-impression.5:
      say: S jūsų=your:jūsų knyga=book | X toli_gražu=far-from@far-from-with(toli_gražu_ne) | V nėra=not+be | C paviršutiniška=superficial – | S2 [ ji=it:ji ] | V2 kelia=raise-question | O2 gilius=profound klausimus=question+PLURAL apie=about neteisybę=injustice .
      clauses: 2=main
      also:
        - S V2 O2 – S2 X V C
        - S X V C – S2 O2 V2
    story.1:
      say: T prieš=before pirmąją=first savo=her:savo viešą=public paskaitą=lecture | S Nina=nina | V negalėjo=not+can | Vb atsipalaiduoti=relax , | L2 o=and:o juo_labiau=let-alone:juo_labiau | V2 užmigti=fall-asleep>sleep .
      clauses: 2=main
    story.2:
      say: V bijau=fear-verb+i>afraid | O ne=not tiek=so-degree:tiek kalbėti=speak , | Ob kiek=as:kiek to=that ekscentriško=eccentric profesoriaus=professor klausimų=question .
    story.3:
      say: X@comment-first jos=her siaubui=dismay , | S profesorius=professor | T visą=whole>throughout paskaitą=lecture | V raukėsi=frown , | L2 o=and:o | T2 paskui=then:paskui | V2 pakėlė=raise | O2 ranką=hand .
      clauses: 2=main
    story.4:
      say: S jis=he | X ne=not>far-from tik=only | V nekritikavo=not+criticize | O jos=her tyrimo=research , | L2 bet=but | V2 pavadino=call-name:pavadinti | O2 jį=it:jis | C2 įžvalgiu=insightful | L3 ir=and | V3 pasiūlė=offer | V3b bendradarbiauti=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V@topic-first raukėsi=frown | S jis=he | M tik=only todėl=so , | L2 kad=that-clause>because | V2 buvo=be+AUXILIARY | V2b palikęs=leave-behind | O2 akinius=glasses | P2 traukinyje=train+in .
  questions:
    - Ką pasiūlė profesorius? | Dirbti kartu su Nina. | Išspausdinti jos paskaitą. | Ištaisyti jos klaidas.
    - Kodėl profesorius raukėsi? | Jis neturėjo akinių. | Jis prastai girdėjo. | Jam skaudėjo galvą.
