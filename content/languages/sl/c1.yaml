emphasis:
  title: Poudarjanje
  patterns:
    singling-out:
      name: Kako izpostavimo osebo ali stvar
      shape:
        - prav S V O
        - O V prav S
      notes: single-out-with(prav) particle-before-focus(prav) focus-last
    leading-up:
      name: Kako pripeljemo do bistva
      shape:
        - to , kar V , je C
        - vse , kar V , je C
      notes: lead-up-with(kar) word-for-this-sense(kar,kaj) complement-case(NOMINATIVE)
  sentences:
    singling-out.1:
      say: S@emphasis-first prav=FOCUS@single-out-with(prav) Nina=nina | Vb je=PAST | V našla=find | O fosil=fossil | P blizu=near starega=old mostu=bridge .
      also:
        - S Vb (V O P) / O P Vb V S / O Vb P V S / P Vb O V S
        - O Vb V S P / P Vb S V O / O Vb S V P
        - fosil blizu starega mostu je našla Nina.
        - fosil je blizu starega mostu našla Nina.
        - blizu starega mostu je fosil našla Nina.
      not: prav Nina je > pravo Nina je @word-never-changes(prav) / prav je Nina @particle-before-focus(prav) / prav Nina ki je @word-not-needed(ki)
    singling-out.2:
      say: M@emphasis-first prav=FOCUS@single-out-with(prav) zaradi=because-of [ svoje=its:svoj ] preprostosti=simplicity | V je=be>make | S ta=this zasnova=design | C tako=so-degree lepa=beautiful .
      also:
        - S V (C M)
        - C V S M
    singling-out.3:
      say: S@emphasis-first prav=FOCUS@single-out-with(prav) vi=you:vi+POLITE | Vb ste=PAST | O me=i | V pomirili=reassure , | L2 ko=when-link | V2b sem=PAST+i | V2 hotela=want | V2c zapreti=close | O2 studio=studio .
      also:
        - V Vb O S , L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , Vb O (S V)
        - vi ste me pomirili, ko sem hotela zapreti studio.
        - S Vb O , L2 V2b V2 V2c O2 , V / S Vb O V , L2 V2b (V2 O2) V2c
        - ko sem hotela zapreti studio, ste me pomirili vi.
      not: prav vi > prav vas @subject-case(NOMINATIVE) / vi prav @particle-before-focus(prav) / prav vi ki @word-not-needed(ki)
    singling-out.4:
      say: P@emphasis-first prav=FOCUS@single-out-with(prav) v=in Tokiu=tokyo | Vb sva=PAST+we+DUAL | T prvič=first-time | V sodelovali=collaborate | O pri=at>on velikem=large projektu=project .
      also:
        - T Vb (O V) P / O Vb T V P / P Vb O T V / P Vb V T O
        - T Vb P V O / P Vb T O V
      not: prav v Tokiu > v prav Tokiu @particle-before-focus(prav) / prav v Tokio @location-case(LOCATIVE) / prav v Tokiu da @word-not-needed(da)
    singling-out.5:
      say: O@topic-first [ njegove=his ] sodelavce=colleague | V@verb-before-new-subject žali=offend | S@focus-last [ prav=FOCUS@single-out-with(prav) ] njegov=his sarkazem=sarcasm , | X@aside-after-phrase ne=not [ njegova=his ] kritika=criticism .
      also:
        - S , X , V O / S V O , X
        - S , X , O V / S O V , X
    leading-up.1:
      say: S [ to=this ] , | O2 kar=RELATIVE>what@lead-up-with(kar) | V2 potrebujem=need+i , | V je=be | C prostorna=spacious soba=room z=with dobrim=good prezračevanjem=ventilation .
      clauses: 2=in-S
      also: C V S , O2 V2
      not: kar > kaj @word-for-this-sense(kar,kaj) / ki @word-for-this-sense(kar,ki) / da @lead-up-with(kar)
    leading-up.2:
      say: S [ to=this ] , | O2 kar=RELATIVE>what@lead-up-with(kar) | P2 pri=at>about Nini=nina | M2 najbolj=most:najbolj | V2 občudujeva=admire+we+DUAL , | V je=be | C njena=her trdoživost=resilience v=in težkih=difficult časih=times-period .
      clauses: 2=in-S
      also:
        - S , O2 M2 V2 P2 , V C / C V S , O2 (P2 M2 V2 / M2 V2 P2)
        - S , O2 M2 P2 V2 , V C
    leading-up.3:
      say: S [ to=this ] , | S2 kar=RELATIVE>what@lead-up-with(kar) | V2 skrbi=worry-someone | O2 raziskovalce=researcher , | V je=be | C izguba=loss biotske_raznovrstnosti=biodiversity v=in naših=our rekah=river .
      clauses: 2=in-S
      also:
        - S , S2 O2 V2 , V C / C V S , S2 (V2 O2)
        - O2 V2 C ~S2 ~V
        - C V2 O2 ~S2 ~V
      not: je izguba > je izgubo @complement-case(NOMINATIVE) / izguba @word-needed(je) / so izguba @verb-agrees
    leading-up.4:
      say: S vse=all , | O2 kar=RELATIVE@fixed-pair(vse,kar) | X2 [ si=REFLEXIVE ] | V2@verb-after-clitics želim=want:želeti_si+i | T2 po=after dolgočasnem=tedious sestanku=meeting , | V je=be | C osvežujoč=refreshing sprehod=walk-noun .
      clauses: 2=in-S
      also: S , O2 X2 T2 V2 , V C / C V S , O2 X2 (V2 T2) / T2 V S , O2 X2 V2 , C
      not: kar > kaj @word-for-this-sense(kar,kaj) / ki / katero @fixed-pair(vse,kar)
    leading-up.5:
      say: S prvo=first>first-adv , | O2 kar=RELATIVE>what@lead-up-with(kar) | V2 morate=must+you+POLITE>should+you | V2b storiti=do:storiti , | V je=be , | L3 da=that-clause | V3 izključite=unplug+you+POLITE | O3 vse=all>every aparate=appliance | P3 v=in kuhinji=kitchen .
      clauses: 2=in-S 3=C
      also:
        - S , O2 V2 V2b , V , L3 P3 V3 O3
        - S , O2 V2 V2b , V , L3 V3 P3 O3 / S , O2 V2 V2b , V , L3 O3 P3 V3
    story.1:
      say: S gospod_Silva=mr-silva | Vb je=PAST | T vsako=every jutro=morning | V odkril=discover , | L2 da=that-clause | V2b je=PAST | P2 z=from:z njegovega=his vrta=garden | V2@verb-before-new-subject izginila=disappear | S2@new-subject-last še=more:še>other ena=one sadika=seedling .
      clauses: 2=O
    story.2:
      say: C prepričan=certain | V sem=be+i , | L2 da=that-clause | E2 mi=i+DATIVE>my | O2 zelenjavo=vegetable | V2 uničuje=destroy | S2@focus-last prav=FOCUS vaš=your:vaš pes=dog .
      clauses: 2=O
    story.3:
      say: S Tom=tom | Vb je=PAST | M nerad=reluctantly | V privolil=agree-consent , | L2 da=that-clause | V2b bo=FUTURE | M2 z=with njim=he | T2 vso=all>spend-time hladno=chilly noč=night | V2 stražil=watch:stražiti | O2 vrt=garden .
      clauses: 2=O
    story.4:
      say: S to=this , | O2 kar=RELATIVE>what | V2b sta=PAST+they+DUAL | V2@verb-after-clitics zagledala=see:zagledati | T2 ob=at:ob polnoči=midnight , | Vb je=PAST | V bila=be+PAST | C vojska=army polžev=snail , | S3 ki=RELATIVE | V3b je=PAST | V3 korakala=march-verb | P3 proti=toward solati=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T naslednji=next dan=day | Vb je=PAST | S pes=dog | V prejel=receive | O uradno=formal opravičilo=apology in=and ogromno=enormous kost=bone .
  questions:
    - Kaj je uničevalo zelenjavo? | Polži. | Golobi. | Tomov pes.
    - Kaj je pes dobil poleg opravičila? | Kost. | Žogo. | Odejo.

whatever-happens:
  title: Kar koli se zgodi
  patterns:
    no-matter-how:
      name: Ko stopnja ničesar ne spremeni
      shape:
        - naj bo S še tako C , V O
        - ne glede na to , kako M V , S V
      notes: no-matter-with(naj_…_še_tako) no-matter-with(ne_glede_na_to) verb-form-after(naj,PRESENT)
      forms:
        - je utrujena → naj bo še tako utrujena
    covering-every-case:
      name: Ko zajamemo vse možnosti
      shape:
        - kar koli V , V O
        - S V , ne glede na to , ali V ali ne
      notes: no-matter-with(koli) whether-or-not-with(ali_…_ali_ne)
      forms:
        - kaj → kar koli
        - kdo → kdor koli
        - kam → kamor koli
  sentences:
    no-matter-how.1:
      say: L2 naj=let:naj>no-matter@no-matter-with(naj_…_še_tako) | V2 bo=be | S2 Sara=sara | C2 še=still:še>how tako=so-degree>how utrujena=tired , | V je=be+she | M@detail-before-description do=toward:do [ svojih=her:svoj ] pacientov=patient | T vedno=always | C obzirna=tactful .
      also:
        - L2 V2 S2 C2 , (V T (C M) / M V T C / T V C M)
        - Sara je do svojih pacientov vedno obzirna, naj bo še tako utrujena.
        - Sara je vedno obzirna do svojih pacientov, naj bo še tako utrujena.
        - S2 L2 V2 C2 , V (T C M / M T C)
        - naj bo še tako utrujena, je Sara do svojih pacientov vedno obzirna.
        - naj bo še tako utrujena, je Sara vedno obzirna do svojih pacientov.
        - naj bo še tako utrujena, Sara je vedno obzirna do svojih pacientov.
        - naj bo še tako utrujena, Sara je do svojih pacientov vedno obzirna.
        - Sara je, naj bo še tako utrujena, vedno obzirna do svojih pacientov.
        - Sara je, naj bo še tako utrujena, do svojih pacientov vedno obzirna.
      not: še tako utrujena > že tako utrujena / tako še utrujena @fixed-expression(še_tako) / še tako utrujen @adjective-agrees
    no-matter-how.2:
      say: L2 naj=let:naj>no-matter@no-matter-with(naj_…_še_tako) | R2 mi=i+DATIVE | M2 še=still:še>how tako=so-degree>much | V2 laskaš=flatter+you , | O@topic-first [ svojega=my:svoj ] avta=car | R ti=you+DATIVE | Vb ne=not bom=FUTURE+i | V posodila=lend .
      also: L2 R2 M2 V2 , R (Vb V O / O Vb V) / (O R Vb V / Vb R V O) , L2 R2 M2 V2 / L2 R2 M2 V2 , Vb R V O
      not: mi še tako laskaš > me še tako laskaš @verb-takes-case(laskati,DATIVE) / mi še tako laskati @verb-form-after(naj,PRESENT) / mi že tako laskaš @fixed-expression(še_tako)
    no-matter-how.3:
      say: L2 ne_glede_na_to=no-matter@no-matter-with(ne_glede_na_to) , | T2@opener-first(kako) kako=how pogosto=often | V2 čistiva=clean-verb:čistiti+we+DUAL | O2 balkon=balcony , | X se=REFLEXIVE | S golobi=pigeon | T vedno=always | V vrnejo=return .
      also:
        - S X T V , L2 , T2 V2 O2 / L2 , T2 (V2 O2) , (S X) T V
        - L2 , T2 (V2 O2) , X (T V S / S V T) / S X V T , L2 , T2 V2 O2 / S X T V , L2 , T2 O2 V2 / S X , L2 , T2 V2 O2 , T V
    no-matter-how.4:
      say: S novinar=journalist | V mora=must | Vb preveriti=check | O vsako=every govorico=rumor , | L2 naj=let:naj>no-matter@no-matter-with(naj_…_še_tako) | V2 zveni=sound-verb+it | C2 še=still:še>how tako=so-degree>how verjetno=plausible .
      also:
        - (S V O Vb / O V S Vb) , L2 V2 C2 / L2 V2 C2 , (S V) Vb O / O , L2 V2 C2 , V S Vb / S V O , L2 V2 C2 , Vb
        - L2 V2 C2 , (S V) O Vb / L2 V2 C2 , O V S Vb
    no-matter-how.5:
      say: L2 naj=let:naj>no-matter@no-matter-with(naj_…_še_tako) | X2 se=REFLEXIVE | V2 zdi=seem | S2 naloga=task | C2 še=still:še>how tako=so-degree>how zastrašujoča=daunting , | O jo=it:ona | Vb bodo=FUTURE | S te=this ženske=woman | V dokončale=finish .
      also:
        - L2 X2 (V2 S2) C2 , (O Vb S V / S O Vb V) / S O Vb V , L2 X2 (V2 S2) C2
        - L2 X2 (V2 S2) C2 , O Vb V S
      not: naj se zdi > naj zdi se @clitic-second / naj se zdeti @verb-form-after(naj,PRESENT) / naj zdi @reflexive-verb(se)
    covering-every-case.1:
      say: S2@opener-first(kar_koli) kar_koli=whatever@no-matter-with(koli) | X2 se=REFLEXIVE | V2 zgodi=happen | P2 v=in službi=job>work-noun , | X se=REFLEXIVE | R mi=i+DATIVE | Xb lahko=can:lahko | T vedno=always | V zaupaš=confide+you .
      also:
        - S2 X2 (V2 P2) , (X R (Xb T) V / T X R Xb V / R (Xb T) V) / (T X R Xb V / Xb X R T V / T R Xb V) , S2 X2 (V2 P2) ~X
        - S2 X2 (V2 P2) , (Xb X R T V / Xb R T V / T R Xb V) ~X
      not: kar_koli > kaj @word-for-this-sense(kar_koli,kaj) / kdor_koli @animate-or-thing(kdor_koli,kar_koli) / česar_koli @subject-case(NOMINATIVE)
    covering-every-case.2:
      say: S2@opener-first(kdor) kdor=whoever [ koli=whoever+PART@no-matter-with(koli) ] | V2b je=PAST | V2 zasnoval=design-verb:zasnovati | O2 ta=this domiselni=ingenious mehanizem=mechanism , | Vb je=PAST | O veliko=much | V vedel=know | Ob o=about urah=clock .
      clauses: 2=S
      also:
        - S2 V2b V2 O2 , Vb (O V Ob)
        - S2 V2b O2 V2 , Vb (O V Ob) / (Ob Vb O V / O Vb V Ob) , S2 V2b V2 O2
      not: kdor koli > kdo koli @word-for-this-sense(kdor,kdo) / koli kdor @word-before-word(kdor,koli) / komur koli @subject-case(NOMINATIVE)
    covering-every-case.3:
      say: O@topic-first račun=invoice | V morava=must+we+DUAL | Vb plačati=pay , | L2 ne_glede_na_to=no-matter , ali=whether@whether-or-not-with(ali_…_ali_ne) | E2 nama=we:midva+DATIVE | V2 je=be>like | S2 rezultat=result | C2 všeč=like:biti_všeč | X2@negation-last ali=or ne=not .
      also:
        - (O V Vb / V Vb O / Vb V O) , L2 E2 V2 (S2 C2) X2 / L2 E2 V2 (S2 C2) X2 , (V (O Vb) / O V Vb)
        - V O Vb , L2 E2 V2 (S2 C2) X2 / L2 E2 V2 (S2 C2) X2 , Vb V O
        - račun morava plačati, ali nama je rezultat všeč ali ne.
        - morava plačati račun, ali nama je rezultat všeč ali ne.
        - ali nama je rezultat všeč ali ne, račun morava plačati.
    covering-every-case.4:
      say: P2@opener-first(kamor_koli) kamor_koli=wherever:kamor_koli@no-matter-with(koli) | V2 gre=go | S2 Mia=mia , | V vzame=take+she | M [ s=with seboj=self:sebe ] | O skicirko=sketchbook in=and nekaj=a-few svinčnikov=pencil .
      also:
        - P2 (V2 S2) , ((V M) O / V O M)
        - Mia vzame s seboj skicirko in nekaj svinčnikov, kamor koli gre.
        - kamor koli gre, Mia vzame s seboj skicirko in nekaj svinčnikov.
        - kamor koli gre, vzame Mia s seboj skicirko in nekaj svinčnikov.
        - kamor koli gre, Mia s seboj vzame skicirko in nekaj svinčnikov.
        - Mia s seboj vzame skicirko in nekaj svinčnikov, kamor koli gre.
        - Mia, kamor koli gre, vzame s seboj skicirko in nekaj svinčnikov.
        - Mia vzame skicirko in nekaj svinčnikov s seboj, kamor koli gre.
        - kamor koli gre Mia, vzame s seboj nekaj svinčnikov in skicirko.
        - kamor koli Mia gre, vzame s seboj nekaj svinčnikov in skicirko.
      not: kamor_koli > kjer_koli @word-for-this-sense(kamor_koli,kjer_koli) / kam @word-for-this-sense(kamor_koli,kam) / povsod @no-matter-with(kamor_koli)
    covering-every-case.5:
      say: O2@opener-first(katero_koli) katero_koli=whichever@no-matter-with(koli) pot=route>itinerary | V2 izberete=choose+you+POLITE , | Vb boste=FUTURE+you+POLITE | O dve=two noči=night+DUAL | V preživeli=spend-time | P na=on polotoku=peninsula .
      also:
        - O2 V2 , (Vb (O V P) / O Vb V P / P Vb V O) / (O Vb V P / P Vb V O) , O2 V2
        - V Vb (O P) , O2 V2 / O2 V2 , V Vb O P
    story.1:
      say: S Omar=omar | Vb je=PAST | R hčerki=daughter | V obljubil=promise , | L2 da=that-clause | V2b bo=FUTURE | P2 na=at:na njeni=her zabavi=party | V2 igral=play-music+he | O2 kitaro=guitar , | L3 naj=let:naj | X3 se=REFLEXIVE | V3 zgodi=happen | S3 kar_koli=whatever .
      clauses: 2=O 3=under-2
    story.2:
      say: T tistega=that dne=day | O kitare=guitar | Vb ni=not+PAST | V mogel=can+he | Vc najti=find , | L2 naj=let:naj>no-matter | O2 jo=it:ona | V2b je=PAST | M2 še=still:še>how tako=so-degree>hard-adv | V2 iskal=search+he .
    story.3:
      say: L2 ne_glede_na_to=no-matter , ali=whether | V2 imaš=have+you | O2 glasbilo=instrument | X2@negation-last ali=or ne=not , | S deset=ten otrok=child | V pričakuje=expect | O koncert=concert .
    story.4:
      say: V razdelil=hand-out+he | Vb je=PAST | O lonce=pot in=and lesene=wooden žlice=spoon | L2 in=and | S2 spontani=spontaneous koncert=concert | V2b je=PAST | V2 bil=be+PAST | C2 izjemen=phenomenal uspeh=success .
      clauses: 2=main
    story.5:
      say: S to=that:ta | V je=be | C najboljše=good+SUPERLATIVE , | S2 kar=RELATIVE | V2b je=PAST | T2 kdaj=ever | V2 prišlo=come | P2 iz=from>out tvojih=your loncev=pot .
      clauses: 2=in-C
  questions:
    - Kakšno težavo je imel Omar? | Izgubil je kitaro. | Poškodoval si je roko. | Pozabil je pesmi.
    - Kaj so otroci počeli z lonci? | Igrali so nanje. | Kuhali so juho. | Zgradili so stolp.

hindsight:
  title: Pogled nazaj
  patterns:
    another-present:
      name: Kako bi drugačna preteklost spremenila sedanjost
      shape:
        - če bi T V+l O , bi zdaj V+l
        - danes bi V+l C , če bi V+l O
      notes: mixed-condition time-from-context clitic-second
    deducing-the-past:
      name: Sklepanje o tem, kaj se je zgodilo
      shape:
        - S je moral V+ti O
        - S ni mogel V+ti
        - morda je S V+l
      notes: past-deduction-with(je_moral) past-deduction-with(gotovo) possibility-with(morda)
  sentences:
    another-present.1:
      say: L2 če=if | V2b bi=CONDITIONAL@mixed-condition | T2 sinoči=last-night | V2 napolnil=charge-battery+i | O2 telefon=phone , | T zdaj=now | Vb ne=not bi=CONDITIONAL | V bila=be+PARTICIPLE+we+DUAL | C izgubljena=lost .
      also:
        - L2 V2b (T2 V2 O2) , (T Vb V C / Vb V T C) / T Vb V C , L2 V2b (T2 V2 O2)
        - Vb (V T) C , L2 V2b (T2 V2 O2) / L2 V2b (T2 V2 O2) , Vb T V C
      not: ne bi bila > nisva bila @unreal-result-with(bi) / ne bi sva / ne bi biti @verb-form-after(bi,PARTICIPLE)
    another-present.2:
      say: L2 če=if | V2b bi=CONDITIONAL@mixed-condition | V2 nosila=wear+you | O2 boljše=good+COMPARATIVE čevlje=shoe , | T zdaj=now | Vb ne=not bi=CONDITIONAL | V imela=have+you | O žuljev=blister .
      also:
        - L2 V2b V2 O2 , (Vb (T V) O) / (T Vb V O / O T Vb V) , L2 V2b V2 O2
        - L2 V2b V2 O2 , (T O) Vb V / Vb (T V) O , L2 V2b V2 O2
      not: imela žuljev > imaš žuljev / imeti žuljev @verb-form-after(bi,PARTICIPLE) / imela žulje @negation-case(GENITIVE)
    another-present.3:
      say: T danes=today | Vb bi=CONDITIONAL@mixed-condition | V bil=be+PARTICIPLE+he | C mizar=carpenter , | L2 če=if | V2b bi=CONDITIONAL | V2 dokončal=finish+he | O2 vajeništvo=apprenticeship .
      also:
        - V Vb T C , L2 V2b V2 O2 / L2 V2b (V2 O2) , Vb (T V) C
        - C Vb (V T) , L2 V2b V2 O2 / T Vb V C , L2 V2b O2 V2 / L2 V2b V2 O2 , Vb V C T
    another-present.4:
      say: L2 če=if | V2b ne=not bi=CONDITIONAL@mixed-condition | V2 zapravili=squander+they | O2 dediščine=inheritance , | Vb bi=CONDITIONAL | T še=still [ vedno=still+PART ] | V imeli=have+they>own-verb+they | O sadovnjak=orchard .
      also:
        - L2 (V2b V2 O2 / O2 V2b V2) , Vb (T V O / V T O / O T V) / (T Vb V O / O Vb T V) , L2 (V2b V2 O2 / O2 V2b V2)
        - L2 (V2b V2 O2 / O2 V2b V2) , Vb V O T / L2 V2b O2 V2 , Vb T V O
      not: ne bi zapravili > niso zapravili @unreal-past-with(če_bi) / ne bi zapravijo / ne bi zapraviti @verb-form-after(bi,PARTICIPLE)
    another-present.5:
      say: X [ ali=QUESTION ] | Vb bi=CONDITIONAL@mixed-condition | V bila=be+PARTICIPLE | S Sara=sara | T danes=today | C zdravnica=doctor:zdravnica , | L2 če=if | S2 [ njeni=her ] starši=parent | V2b ne=not bi=CONDITIONAL | O2 toliko=so-degree:toliko+much | V2 žrtvovali=sacrifice-verb ?
      also:
        - X Vb (V S T) C , L2 (S2 V2b) (O2 V2) / L2 (S2 V2b) (O2 V2) , X Vb (V S T) C
        - S Vb (V T) C , L2 (S2 V2b) (O2 V2) / X Vb (V S) C T , L2 (S2 V2b) (O2 V2)
    deducing-the-past.1:
      say: S nekdo=someone | Vb je=PAST | V moral=must-deduction@past-deduction-with(je_moral) | Vc pojesti=eat:pojesti | O torto=cake , | L2 ker=because | V2 so=be>exist | P2 povsod=everywhere | S2@new-subject-last drobtine=crumb .
      also:
        - (S Vb V Vc O / O Vb (V S) Vc) , L2 V2 (P2 S2) / L2 V2 (P2 S2) , Vb (S V) Vc O
        - (S Vb (V O) Vc / O Vb V Vc S) , L2 V2 (P2 S2) / L2 V2 (P2 S2) , Vb (O V S Vc / V (S O) Vc / O S V Vc)
      not: moral pojesti > moral pojedel @verb-form-after(moral,INFINITIVE) / morati pojesti @auxiliary-forms-tense(je,PAST) / moral imeti pojesti @word-not-needed(imeti)
    deducing-the-past.2:
      say: S [ tvoj=your ] potni_list=passport | Vb ni=not+PAST | V mogel=can@past-deduction-with(ni_mogel) | Vc poteči=expire , | L2 saj=because:saj | V2b si=PAST+you | O2 ga=it:on | V2 podaljšal=renew | T2@focus-last šele=only:šele lani=year:lani>last-previous+year .
      also:
        - S Vb V Vc , L2 V2b O2 T2 V2
        - Vb V Vc S , L2 V2b O2 (T2 V2)
        - S Vb V Vc , T2 V2b O2 V2 ~L2
      not: mogel poteči > moral poteči @word-for-this-sense(moči,morati) / mogel potekel / mogel poteče @verb-form-after(mogel,INFINITIVE)
    deducing-the-past.3:
      say: X morda=perhaps>may@possibility-with(morda) | Vb sem=PAST+i | O račun=receipt | V založil=misplace , | L2 [ medtem=while ] ko=when-link>while | V2b sem=PAST+i | V2 pospravljal=tidy-verb | O2 pisarno=office .
      also:
        - (X Vb V O / O Vb X V) , L2 V2b V2 O2 / L2 V2b V2 O2 , Vb (X (V O) / O X V)
        - X Vb , L2 V2b V2 O2 , (V O) / X Vb (O V) , L2 V2b O2 V2
    deducing-the-past.4:
      say: S radiatorji=radiator | V so=be | C mrzli=cold , | L2 torej=so:torej | X2 se=REFLEXIVE | V2b je=PAST | V2 moralo=must-deduction@past-deduction-with(je_moralo) | S2 ogrevanje=heating | T2 ponoči=during+night:ponoči | V2c ustaviti=stop .
      clauses: 2=main
      also:
        - S V C , L2 X2 V2b ((V2 S2 T2) V2c / (V2 S2) V2c T2 / (V2 T2) V2c S2)
        - S V C , L2 X2 V2b V2 V2c (S2 T2) / S V C , S2 X2 V2b L2 (V2 T2 V2c / T2 V2 V2c / V2 V2c T2)
      not: moralo > moral / morala @noun-gender(ogrevanje,NEUTER) / morati @auxiliary-forms-tense(je,PAST)
    deducing-the-past.5:
      say: S alpinisti=mountaineer | Vb so=PAST | X se=REFLEXIVE | Xb morda=perhaps>may@possibility-with(morda) | V obrnili=turn-back | M zaradi=because-of težkega=difficult terena=terrain .
      also:
        - S Vb X (Xb M) V / Xb Vb X S (V M) / M Vb X (S Xb) V
        - Xb Vb X M (S V) / M Vb X Xb V S
    story.1:
      say: S Mia=mia | Vb je=PAST | P pred=in-front:pred vrati=door svojega=her:svoj studia=studio | V našla=find | O šopek=bouquet vijolic=violet , | S2 listka=note | L2 pa=but:pa+CONTRAST | V2b ni=not+PAST | V2 bilo=be+PAST>exist .
      clauses: 2=main
    story.2:
      say: X@comment-first gotovo=must-deduction:gotovo | R ti=you+DATIVE | O jih=they | Vb je=PAST | V@verb-before-new-subject pustil=leave-behind | S@new-subject-last kak=some:kak plah=timid oboževalec=admirer | L2 in=and | V2 pobegnil=run-away .
      clauses: 2=main
    story.3:
      say: L2 če=if | V2b bi=CONDITIONAL | V2 prišla=come+i | P2 v=to:v službo=job>work-noun | T2 pravočasno=on-time , | Vb bi=CONDITIONAL | V vedela=know+i , | C3 kdo=who | V3 je=be | S3 to=this>it .
      clauses: 3=O
    story.4:
      say: V ugibali=speculate | Vb sta=PAST+they+DUAL | T ves=all dan=day , | L2 dokler=until | V2b ni=not+PAST@empty-negative(dokler) | V2 prihitel=rush-in | S2@new-subject-last Omar=omar , | S3 ki=RELATIVE | V3b je=PAST | V3 iskal=look-for | O3 svoje=his:svoj darilo=gift za=for Saro=sara .
      clauses: 3=in-S2
    story.5:
      say: O@topic-first rože=flower | Vb sem=PAST+i | V moral=must-deduction | Vc pustiti=leave-behind | P tukaj=here , | L2 ko=when-link>while | V2b sem=PAST+i | X2 si=REFLEXIVE>my | V2 zavezoval=tie | O2 vezalko=shoelace !
  questions:
    - Komu so bile rože v resnici namenjene? | Sari. | Mii. | Nini.
    - Zakaj je Omar verjetno odložil rože? | Da bi si zavezal vezalko. | Da bi se oglasil na telefon. | Da bi poiskal ključe.

saying-it-briefly:
  title: Na kratko
  patterns:
    act-after-act:
      name: Kratka povezava med zaporednima dejanjema
      shape:
        - po T je S V+l O
        - ko je V+l O , je V+l
      notes: after-with(po) preposition-takes-case(po,LOCATIVE) perfective-for-whole
      forms:
        - ko je pregledala pogodbo → po pregledu pogodbe
        - ko sva prenovila kuhinjo → po prenovi kuhinje
    accompanying-circumstance:
      name: Kaj se dogaja hkrati
      shape:
        - S V z M
        - S V in V O
      notes: accompanying-with(z) preposition-takes-case(z,INSTRUMENTAL) imperfective-for-ongoing repeat-left-out
      forms:
        - tekel je in stiskal karto
        - prsti so otrpli → z otrplimi prsti
  sentences:
    act-after-act.1:
      say: T po=after@after-with(po) natančnem=meticulous pregledu=scrutinize:pregled vsake=every strani=page pogodbe=contract | O jo=it:ona | Vb je=PAST | S gospa_Novak=ms-novak | X končno=finally | V podpisala=sign .
      also:
        - S O Vb (T X V / X V T)
        - T O Vb X (S V) / X O Vb (S T) V / X O Vb S V T
      not: po natančnem pregledu > po natančnem pregled @preposition-takes-case(po,LOCATIVE) / potem natančnem pregledu @word-for-this-sense(po,potem) / po natančnem pregledati @form-needed(VERBAL_NOUN)
    act-after-act.2:
      say: L2 ker=because@reason-with(ker) | V2b sem=PAST+i | V2 odrasla=grow-up | P2 v=in Kanadi=canada , | V sem=be+i | C vajena=accustomed@verb-takes-case(vajen,GENITIVE) | M dolgih=long , mrzlih=cold zim=winter .
      also:
        - (C V M / M V C) , L2 V2b V2 P2 / L2 V2b V2 P2 , V M C
        - ker sem odrasla v Kanadi, sem vajena mrzlih, dolgih zim.
        - V2 V2b P2 , (C V M / M V C) ~L2
        - vajena sem mrzlih, dolgih zim, ker sem odrasla v Kanadi.
    act-after-act.3:
      say: T po=after@after-with(po) prenovi=renovate:prenova kuhinje=kitchen | E nama=we:midva+DATIVE | Vb ni=not+PAST | V ostalo=remain | S [ nič=nothing>none ] denarja=money | M za=for novo=new pohištvo=furniture .
      also:
        - T E M Vb V S / M E T Vb V S
        - Vb E V S M T / M E Vb V S T / Vb E T V S M / S M E T Vb V
      not: prenovi kuhinje > prenova kuhinje @preposition-takes-case(po,LOCATIVE) / prenoviti kuhinje @form-needed(VERBAL_NOUN) / prenovi kuhinjo @verb-takes-case(prenova,GENITIVE)
    act-after-act.4:
      say: L2 ko=when-link | V2b so=PAST | S2 raziskovalke=researcher:raziskovalka | V2 zbrale=collect:zbrati@perfective-for-whole | O2 dovolj=enough primerkov=specimen , | Vb so=PAST | X se=REFLEXIVE | V@verb-after-clitics vrnile=return | P v=to:v laboratorij=laboratory .
      also:
        - ko so zbrale dovolj primerkov, so se raziskovalke vrnile v laboratorij.
        - raziskovalke so se vrnile v laboratorij, ko so zbrale dovolj primerkov.
        - raziskovalke so se, ko so zbrale dovolj primerkov, vrnile v laboratorij.
        - L2 V2b S2 V2 O2 , Vb X P V
        - raziskovalke so se v laboratorij vrnile, ko so zbrale dovolj primerkov.
      not: zbrale > zbirale @perfective-for-whole / zbrali @verb-agrees-gender / zbrati @auxiliary-forms-tense(so,PAST)
    act-after-act.5:
      say: L2 ker=because | V2b so=PAST | O2 ga=he | T2 enkrat=once | V2 ogoljufali=cheat-swindle@perfective-for-whole , | V je=be | S Tom=tom | T zdaj=now | C nezaupljiv=wary | M do=toward:do nenavadno=unusually ugodnih=cheap:ugoden ponudb=offer-noun .
      also:
        - (S V T / T V S) (C M) , L2 V2b O2 T2 V2 / L2 V2b O2 T2 V2 , V (S T) (C M)
        - S V , L2 V2b O2 T2 V2 , T (C M) / L2 V2b O2 T2 V2 , V S M T C / S V M T C , L2 V2b O2 T2 V2
    accompanying-circumstance.1:
      say: S Leo=leo | Vb je=PAST | V tekel=run | P po=along:po peronu=platform | L2 in=and | P2 v=in [ eni=one ] roki=hand | V2 stiskal=clutch@imperfective-for-ongoing | O2 karto=ticket .
      clauses: 2=main
      also:
        - (S Vb V P / P Vb (S V)) L2 (P2 V2 O2) / S Vb P2 V2 O2 L2 V P
        - S Vb P V L2 (P2 V2 O2)
      not: stiskal > stiskati @auxiliary-forms-tense(je,PAST) / stiskala @verb-agrees-gender / stiskal je @clitic-second
    accompanying-circumstance.2:
      say: M s=with@accompanying-with(s) prsti=finger , otrplimi=numb od=because-of:od mraza=cold-noun , | Vb sva=PAST+we+DUAL | V čakali=wait | O [ na=for:na ] zadnji=last avtobus=bus .
      also:
        - (V Vb O / O Vb V) M
        - O Vb M V / M Vb O V
        - z od mraza otrplimi prsti sva čakali na zadnji avtobus.
        - na zadnji avtobus sva čakali z od mraza otrplimi prsti.
        - čakali sva na zadnji avtobus z od mraza otrplimi prsti.
        - z otrplimi prsti od mraza sva čakali na zadnji avtobus.
        - čakali sva na zadnji avtobus z otrplimi prsti od mraza.
        - na zadnji avtobus sva čakali z otrplimi prsti od mraza.
      not: s prsti , otrplimi > z prsti , otrplimi @form-by-next-sound(s) / s prsti , otrplih @preposition-takes-case(s,INSTRUMENTAL) / prsti , otrplimi @word-needed(s)
    accompanying-circumstance.3:
      say: S [ dva=two ] ostarela=elderly prijatelja=friend+DUAL | Vb sta=PAST+DUAL | V sedela=sit | P na=in:na vrtu=garden | L2 in=and | V2 obujala=reminisce@accompanying-with(obujala) | O2 spomine=memory-recollection>reminisce na=about:na mladost=youth .
      clauses: 2=main
      also: (P Vb (V S) / S Vb P V) L2 V2 O2
      not: obujala > obujali @dual-for-two / obujati @auxiliary-forms-tense(sta,PAST) / obujal @verb-agrees
    accompanying-circumstance.4:
      say: M ob=with:ob@accompanying-with(ob) trobljenju=honk:trobljenje avtov=car pod=under>outside-of oknom=window | X se=REFLEXIVE | V ne=not morem=can+i | Vb osredotočiti=concentrate | O na=on delo=work-noun .
      also:
        - V X Vb O M / O X (M V Vb / V Vb M) / M X O V Vb
        - V X M Vb O / M X V O Vb / V X O Vb M
      not: trobljenju avtov > trobiti avtov @form-needed(VERBAL_NOUN) / trobljenje avtov @preposition-takes-case(ob,LOCATIVE) / trobljenju avti @owner-case(GENITIVE)
    accompanying-circumstance.5:
      say: S potniki=passenger | Vb so=PAST | V zapuščali=leave:zapuščati | O zatohli=stuffy vlak=train | L2 in=and | V2 godrnjali=grumble@accompanying-with(godrnjali) | M2 zaradi=because-of>about dolge=long zamude=delay .
      clauses: 2=main
      also:
        - S Vb V O L2 M2 V2 / S Vb (V2 M2) L2 V O
        - S Vb O V L2 (V2 M2)
    story.1:
      say: T po=after večernem=evening:večeren>night zaprtju=close:zaprtje restavracije=restaurant | Vb je=PAST | S Tom=tom | P med=among škatlami=box | V zaslišal=hear:zaslišati | O šelestenje=rustle:šelestenje .
    story.2:
      say: M z=with razbijajočim=pound-beat srcem=heart in=and s=with ponvijo=frying-pan v=in roki=hand | X se=REFLEXIVE | Vb je=PAST | V@verb-after-clitics plazil=creep:plaziti_se+he | P proti=toward šumu=noise:šum .
    story.3:
      say: M namesto=instead-of tatu=thief | Vb je=PAST | V našel=find+he | O potepuškega=stray mucka=kitten , | S2 ki=RELATIVE | V2b je=PAST | V2 glodal=gnaw | O2 kos=piece kruha=bread .
      clauses: 2=in-O
    story.4:
      say: L2 ko=when-link | V2b je=PAST | S2 mali=small:mali gost=guest | V2 pojedel=eat:pojesti | O2 Tomovo=tom+POSSESSIVE najboljšo=good+SUPERLATIVE ribo=fish , | Vb je=PAST | V zaspal=fall-asleep | P v=in njegovi=his kapi=hat:kapa .
    story.5:
      say: S drobni=tiny sladokusec=gourmet | T zdaj=now | P tam=there | V večerja=dine | Tb vsak=every večer=evening , | O2@emphasis-first računa=bill | L2 pa=and:pa+CONTRAST | V2b ni=not+PAST | V2 plačal=pay | T2@focus-last še=yet nikoli=never .
      clauses: 2=main
  questions:
    - Kdo je povzročal šum? | Mucek. | Tat. | Jež.
    - Kje je obiskovalec zaspal? | V Tomovi kapi. | V škatli. | V ponvi.

reports:
  title: Poročila
  patterns:
    naming-an-action:
      name: Ko o dejanju govorimo kot o stvari
      shape: S+nje … V O
      notes: action-as-noun-with(-nje) verb-takes-case(rušenje,GENITIVE)
      forms:
        - rušiti gledališče → rušenje gledališča
        - obnoviti most → obnova mostu
        - prekiniti → prekinitev
        - odkriti → odkritje
    formal-links:
      name: Uradno povezovanje misli
      shape:
        - glede na M S V
        - v skladu z M S V O
        - V v zvezi z M
      notes: formal-link-with(glede_na) preposition-takes-case(glede_na,ACCUSATIVE) preposition-takes-case(v_skladu_z,INSTRUMENTAL) preposition-takes-case(zaradi,GENITIVE)
  sentences:
    naming-an-action.1:
      say: S obnova=restoration@action-as-noun-with(obnova) starega=old mostu=bridge+GENITIVE | Vb bo=FUTURE | V trajala=take-time | T vsaj=at-least dve=two leti=year+DUAL .
      also:
        - T Vb V S
        - S Vb T V / T Vb S V
      not: obnova starega mostu > obnova stari most @verb-takes-case(obnova,GENITIVE) / obnova od starega mostu @word-not-needed(od) / obnoviti starega mostu @action-as-noun-with(obnova)
    naming-an-action.2:
      say: S rušenje=demolition@action-as-noun-with(-nje) gledališča=theater+GENITIVE | Vb je=PAST | V sprožilo=provoke | O val=wave pritožb=complaint lokalnih=local prebivalcev=resident .
      also: O Vb V S
      not: gledališča je sprožilo > gledališče je sprožilo @verb-takes-case(rušenje,GENITIVE) / gledališča je sprožil / gledališča je sprožila @noun-gender(rušenje,NEUTER)
    naming-an-action.3:
      say: S redno=regular pregledovanje=inspection:pregledovanje@action-as-noun-with(-nje) opreme=equipment | M bistveno=substantially | V zmanjša=reduce | O verjetnost=likelihood nesreče=accident .
      also: O M V S / S O M V / O S M V
      not: redno pregledovanje opreme > reden pregledovanje opreme @noun-gender(pregledovanje,NEUTER) / redno pregledovanje opremo @verb-takes-case(pregledovanje,GENITIVE) / redno pregledovati opreme @action-as-noun-with(-nje)
    naming-an-action.4:
      say: S naše=our sodelovanje=collaboration@action-as-noun-with(-nje) z=with univerzo=university | Vb je=PAST | V privedlo=lead-to@verb-takes-preposition(privesti,do) | O do=to:do odkritja=discovery nove=new vrste=species .
      also: O Vb V S
    naming-an-action.5:
      say: M zaradi=because-of prekinitve=suspension@action-as-noun-with(-itev) trajektne=ferry:trajekten linije=service-transport | Vb je=PAST | S več=several>a-few vasi=village | V ostalo=remain>leave-in-state | C popolnoma=completely odrezanih=isolated [ od=from:od sveta=world ] .
      also:
        - M Vb V S C / S Vb (M V C / V M C / V C M)
        - M Vb V C S
        - zaradi prekinitve trajektne linije je več vasi popolnoma odrezanih od sveta.
    formal-links.1:
      say: M glede_na=in-view-of@formal-link-with(glede_na) konstrukcijske=structural poškodbe=damage:poškodba | Vb bo=FUTURE | S knjižnica=library | V ostala=remain | C zaprta=closed | T do_nadaljnjega=indefinitely .
      also:
        - (M Vb S / S Vb M) (V C T / T V C / V T C) / M Vb V S (C T) / S Vb V C T M
        - S Vb (T V C / V T C) M / M Vb T S V C
      not: glede_na konstrukcijske poškodbe > glede konstrukcijske poškodbe @word-for-this-sense(glede_na,glede) / glede_na konstrukcijskih poškodbah / glede_na konstrukcijskim poškodbam @preposition-takes-case(glede_na,ACCUSATIVE)
    formal-links.2:
      say: V pišem=write+i | R [ vam=you:vi+POLITE+DATIVE ] | M v_zvezi_z=with-regard-to@formal-link-with(v_zvezi_z) računom=invoice , | L2 ki=RELATIVE | V2b ste=PAST+you+POLITE | O2 ga=it:on | V2@verb-after-clitics poslali=send | T2 prejšnji=last-previous teden=week .
      clauses: 2=in-M
      also:
        - V R M , L2 V2b O2 T2 V2
        - M , L2 V2b O2 (V2 T2) , R V
      not: računom > račun / računa / računu @preposition-takes-case(v_zvezi_z,INSTRUMENTAL)
    formal-links.3:
      say: M zaradi=owing-to@formal-link-with(zaradi) tehnične=technical okvare=malfunction | Vb smo=PAST+we | V morali=must | O vaš=your:vaš termin=appointment | Vc preložiti=postpone .
      also:
        - M Vb (V Vc O / O V Vc) / O Vb (M V Vc / V (M Vc)) / V Vb Vc O M
        - O Vb V Vc M / Vc Vb V O M / V Vb O Vc M / V Vb M Vc O
    formal-links.4:
      say: M v_skladu_z=in-accordance-with@formal-link-with(v_skladu_z) novimi=new pravili=rule | V morajo=must | S vsi=all prijavitelji=applicant | Vb izpolnjevati=meet-satisfy | O enaka=same:enak merila=criterion .
      also:
        - M S V Vb O / S V (M Vb O / Vb O M)
        - S M V Vb O / M V S O Vb
      not: novimi pravili > nova pravila / novih pravil / novimi pravila @preposition-takes-case(v_skladu_z,INSTRUMENTAL)
    formal-links.5:
      say: M z_vidika=in-terms-of@formal-link-with(z_vidika) stroškov=cost-noun | V je=be | S razlika=difference med=between [ obema=both>two ] možnostma=option+DUAL | C zanemarljiva=negligible .
      also:
        - S V (M C)
        - C V S M / S V C M
    story.1:
      say: S Ninino=nina+POSSESSIVE poročilo=report | Vb je=PAST | V pokazalo=show , | L2 da=that-clause | V2 je=be | S2 odstranjevanje=removal divjega=wild rastja=vegetation | C2 škodljivo=detrimental | M2 za=for mestne=town:mesten čebele=bee .
      clauses: 2=O
    story.2:
      say: M glede_na=in-view-of te=this rezultate=result | V priporočam=recommend+i | O ureditev=create:ureditev travnika=meadow , | P2 kjer=where-link | V2b bodo=FUTURE | X2 lahko=can:lahko | V2@verb-before-new-subject uspevale=flourish | S2@new-subject-last divje=wild cvetlice=flower:cvetlica>wildflower .
      clauses: 2=in-O
    story.3:
      say: M zaradi=owing-to finančnih=financial omejitev=constraint | Vb je=PAST | X lahko=can:lahko | S mesto=town | V ponudilo=offer | O le=only:le nagrado=prize za=for vrt=garden z=with največ=most čebelami=bee .
    story.4:
      say: T po=after sistematičnem=methodical pregledu=inspection štiridesetih=forty vrtov=garden | Vb so=PAST | S sodniki=judge-contest | V sporočili=announce | O svojo=their:svoj odločitev=decision .
    story.5:
      say: V zmagal=win>winner | Vb je=PAST | S@new-subject-last Omar=omar , | S2 ki=RELATIVE | V2b je=PAST | T2 od=since aprila=april | X2 preprosto=simply | V2 pozabljal=forget:pozabljati | V2c kositi=cut:kositi | O2 travo=grass .
      clauses: 2=in-S
  questions:
    - Zakaj mesto ni uredilo travnika? | Ni imelo dovolj denarja. | Ni imelo zemljišča. | Dvomilo je o poročilu.
    - Zakaj je zmagal Omar? | Ni kosil trave. | Posadil je vrtnice. | Kupil je čebele.

careful-claims:
  title: Previdne trditve
  patterns:
    tendencies-and-appearances:
      name: Opisovanje teženj in vtisov
      shape:
        - S običajno V O
        - zdi se , da S V O
      notes: tendency-with(običajno) seeming-with(zdi_se) impersonal-no-subject
    partial-denial:
      name: Ko zanikamo le del misli
      shape:
        - S ni nujno C
        - ne gre za to , da S V
        - ni vse C
      notes: partial-denial-with(ni_nujno) partial-denial-with(ni_vedno) word-before-word(ni,vedno)
  sentences:
    tendencies-and-appearances.1:
      say: S ljudje=people s=with sedečim=sedentary delom=work-noun>job | T pogosto=often>tend@tendency-with(pogosto) | V trpijo=suffer | M zaradi=because-of bolečin=pain v=in hrbtu=back-body in=and utrujenosti=fatigue .
      also:
        - M T V S / T S V M
        - ljudje s sedečim delom pogosto trpijo zaradi utrujenosti in bolečin v hrbtu.
        - S V T M / S T M V
      not: pogosto trpijo > pogosto trpeti / pogosto trpi @verb-agrees / pogosti trpijo @word-never-changes(pogosto)
    tendencies-and-appearances.2:
      say: V zdi=seem@seeming-with(zdi_se) | X se=REFLEXIVE , | L2 da=that-clause | S2 novo=new zdravilo=medicine | V2 lajša=alleviate | O2 bolečine=pain , | L3 ne=not>without da=that-clause>without | V3b bi=CONDITIONAL | V3 povzročalo=cause:povzročati | O3 resne=serious stranske_učinke=side-effect .
      clauses: 2=S 3=under-2
      also:
        - V X , L2 S2 O2 V2 , L3 V3b V3 O3
        - V X , L2 S2 , L3 V3b V3 O3 , V2 O2 / S2 , V X , V2 O2 , L3 V3b V3 O3 ~L2
      not: zdi se , da > zdi , da @reflexive-verb(se) / zdi se , ki @word-for-this-sense(da,ki) / zdijo se , da @impersonal-no-subject
    tendencies-and-appearances.3:
      say: L2 kadar=when-link:kadar | X2 se=REFLEXIVE | V2 moram=must+i | M2@detail-between-verbs hitro=quickly | V2b odločiti=decide , | T običajno=normally>tend@tendency-with(običajno) | V zaupam=trust+i | O [ svoji=my:svoj ] intuiciji=intuition .
      also:
        - (T V) O , L2 X2 V2 (M2 V2b) / L2 X2 V2 (M2 V2b) , (T V) O
        - (T V) O , L2 X2 M2 V2 V2b / O T V , L2 X2 V2 (M2 V2b) / L2 X2 V2 (M2 V2b) , O T V / T , L2 X2 V2 (M2 V2b) , V O
      not: zaupam svoji intuiciji > zaupati svoji intuiciji @verb-agrees / zaupam svojo intuicijo @verb-takes-case(zaupati,DATIVE) / zaupam moji intuiciji @own-possessive(svoj)
    tendencies-and-appearances.4:
      say: V zdi=seem@seeming-with(zdi_se) | X se=REFLEXIVE , | L2 da=that-clause | S2 ta=this slika=painting | V2 upodablja=portray | O2 kmečko=peasant:kmečki družino=family , | S3 ki=RELATIVE | X3 se=REFLEXIVE | V3 vrača=return:vračati_se | P3 s=from:z polja=field .
      clauses: 2=S 3=in-O2
      also:
        - V X , L2 V2 S2 O2 , S3 X3 V3 P3
        - S2 , V X , V2 O2 , S3 X3 V3 P3 ~L2
    tendencies-and-appearances.5:
      say: S učenci=student:učenec | T pogosteje=often+COMPARATIVE>more+likely@tendency-with(pogosteje) | V sanjarijo=daydream , | L2 kadar=when-link:kadar | V2 so=be | S2 učne_ure=lesson | C2 dolge=long in=and enolične=monotonous .
      also:
        - S V T , L2 V2 S2 C2 / L2 V2 S2 C2 , S (T V)
        - učenci pogosteje sanjarijo, kadar so učne ure enolične in dolge.
        - kadar so učne ure enolične in dolge, učenci pogosteje sanjarijo.
        - S , L2 V2 S2 C2 , T V / T (S V) , L2 V2 S2 C2
    partial-denial.1:
      say: S dragi=expensive materiali=material | V niso=be+not | X nujno=necessarily@partial-denial-with(niso_nujno) | C trpežnejši=durable+COMPARATIVE | M od=than:od cenenih=cheap:cenen .
      also: S V X M C
      not: niso nujno > ne so nujno @negative-in-verb / niso nujni @word-never-changes(nujno) / ni nujno @verb-agrees
    partial-denial.2:
      say: V ne=not gre=go>be@partial-denial-with(ne_gre_za_to) | O za=for to=this , | L2 da=that-clause | V2 sem=be+i | C2 cinična=cynical ; | X3 samo=only>simply | V3 potrebujem=need+i | O3 verodostojne=credible dokaze=evidence .
      clauses: 2=Ob 3=main
      also: V O , L2 V2 C2 ; (V3 X3 O3 / X3 O3 V3)
    partial-denial.3:
      say: V@negation-first ni=be+not@partial-denial-with(ni_vse) | S vse=everything , | O2 kar=RELATIVE | X2 lahko=can:lahko | S2 podjetje=company | M2 zakonito=legally | V2 stori=do:storiti , | C etično=ethical .
      clauses: 2=in-S
      also:
        - V S , O2 (X2 S2) M2 V2 , C / V C S , O2 (X2 S2) M2 V2 / S , O2 (X2 S2) M2 V2 , V C
        - (V S , O2 (X2 S2) V2 M2 , C / V C S , O2 (X2 S2) V2 M2) / V S , O2 S2 M2 X2 V2 , C / C V S , O2 (X2 S2) M2 V2
      not: ni vse , kar > ne vse , kar @negative-verb(ni) / ni vse , kaj @word-for-this-sense(kar,kaj) / ni vse , ki @fixed-pair(vse,kar)
    partial-denial.4:
      say: V nismo=be+not+we | C povsem=entirely@partial-denial-with(nismo_povsem) prepričani=convinced , | L2 da=that-clause | S2 prednosti=advantage | V2 odtehtajo=outweigh | O2 slabosti=drawback .
      clauses: 2=O
      also:
        - L2 S2 V2 O2 , V C
        - C V , L2 S2 V2 O2
    partial-denial.5:
      say: S najbolj=most:najbolj podkovani=knowledgeable strokovnjaki=expert | V niso=be+not | T vedno=always@partial-denial-with(niso_vedno) | C najboljši=good+SUPERLATIVE učitelji=teacher .
      also: C V T S
      not: niso vedno > ne so vedno @negative-in-verb / ne vedno @negative-verb(niso) / ni vedno @verb-agrees
    story.1:
      say: S Leo=leo | Vb je=PAST | M zaskrbljeno=apprehensive | V prosil=ask-request | O Saro=sara | Ob za=for iskreno=candid mnenje=opinion o=about prvem=first poglavju=chapter svojega=his:svoj romana=novel .
    story.2:
      say: V ne=not gre=go>be | O za=for to=this , | L2 da=that-clause | V2 je=be | S2 poglavje=chapter | C2 slabo=bad , | L3 ampak=but | S3 tvoja=your junakinja=heroine | V3 je=be | T3 pogosto=often>tend | C3 strašno=terribly sarkastična=sarcastic .
      clauses: 2=Ob 3=main
    story.3:
      say: S to=that:ta | V ni=be+not | X nujno=necessarily | C hiba=flaw , | L2 saj=because:saj | T2 vsak=every dan=day | X2 tudi=also | V2 rešuje=save+she | O2 življenja=life .
    story.4:
      say: S Sara=sara | Vb je=PAST | V brala=read | M naprej=ahead>continue | L2 in=and | V2 odkrila=discover , | L3 da=that-clause | V3 ima=have | S3 junakinja=heroine | O3 pozabljivega=forgetful moža=husband s=with kitaro=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X če_dobro_premislim=on-reflection , | Xb se=REFLEXIVE | V zdi=seem+she | C zelo=very bistrovidna=perceptive ženska=woman z=with neizmernim=immense potrpljenjem=patience .
  questions:
    - Kaj Sara sprva kritizira? | Junakinjin sarkazem. | Počasno dogajanje. | Dolge opise.
    - Zakaj si Sara premisli? | Prepozna samo sebe. | Leo poglavje napiše na novo. | Omar knjigo pohvali.

negotiating:
  title: Pogajanja
  patterns:
    setting-terms:
      name: Določanje pogojev dogovora
      shape:
        - S V O pod pogojem , da S V
        - S V O , če le S V
      notes: provided-with(pod_pogojem) provided-with(če_le) present-for-future
    taking-precautions:
      name: Za primer, če gre kaj narobe
      shape:
        - V O za primer , da bi S V+l
        - V O , sicer bo S V+l
      notes: in-case-with(za_primer) otherwise-with(sicer) clitic-second
  sentences:
    setting-terms.1:
      say: O@topic-first pogodbo=contract | Vb bova=FUTURE+we+DUAL | V podpisala=sign | M pod_pogojem=on-condition-that@provided-with(pod_pogojem) , | L2 da=that-clause | V2 popravite=repair+you+POLITE | O2 vodovodno_napeljavo=plumbing .
      also:
        - V Vb O M , L2 V2 O2 / M , L2 V2 O2 , Vb (V O)
        - (O Vb V / V Vb O) M , L2 O2 V2 / O Vb M , L2 V2 O2 , V
      not: da popravite > popravite @word-needed(da) / da popraviti @verb-agrees / ki popravite @word-for-this-sense(da,ki)
    setting-terms.2:
      say: M s=with tabo=you | Vb bom=FUTURE+i | V zamenjal=swap | O izmeno=shift , | L2 če=if>provided-that [ le=only:le>provided-that@provided-with(če_le) ] | T2 prej=beforehand | V2 poveš=tell+you | R2 vodji=manager .
      also:
        - (M Vb V O / O Vb (V M) / V Vb (O M)) , L2 (T2 V2 R2) / L2 (T2 V2 R2) , Vb (M V O)
        - M Vb O V , L2 (T2 V2 R2)
        - s tabo bom zamenjal izmeno, le če prej poveš vodji.
        - izmeno bom zamenjal s tabo, le če prej poveš vodji.
        - zamenjal bom izmeno s tabo, le če prej poveš vodji.
    setting-terms.3:
      say: S obiskovalci=visitor | V smejo=may-allowed | Vb vstopiti=enter | P v=into laboratorij=laboratory | M pod_pogojem=on-condition-that@provided-with(pod_pogojem) , | L2 da=that-clause | V2 upoštevajo=comply+they | O2 varnostna=safety:varnosten pravila=rule .
      also:
        - (S V P Vb / P (V S) Vb) M , L2 V2 O2 / M , L2 V2 O2 , V S Vb P
        - M , L2 V2 O2 , S V Vb P / S V M , L2 V2 O2 , Vb P
        - S V P M , L2 V2 O2 ~Vb
      not: da upoštevajo > da upoštevati / da upoštevali @verb-form-after(da,PRESENT) / upoštevajo @word-needed(da)
    setting-terms.4:
      say: O@topic-first [ svojo=her:svoj ] hišo=house | Vb je=PAST | V zapustila=bequeath+she | R mestu=town | M pod_pogojem=on-condition-that@provided-with(pod_pogojem) , | L2 da=that-clause | V2 postane=become+it | C2 knjižnica=library .
      also:
        - (O Vb R V / R Vb (V O) / V Vb (O R)) M , L2 V2 C2 / M , L2 V2 C2 , Vb O V R
        - M , L2 V2 C2 , Vb (O V R)
    setting-terms.5:
      say: S banka=bank | Vb bo=FUTURE | O projekt=project | V financirala=finance-verb | M pod_pogojem=provided-that:pod_pogojem@provided-with(pod_pogojem) , | L2 da=that-clause | O2 ga=it:on | V2@verb-before-new-subject nadzoruje=oversee | S2@new-subject-last izkušen=experienced inženir=engineer .
      also:
        - (S Vb (O V) / O Vb (S V)) M , L2 O2 (V2 S2) / M , L2 O2 (V2 S2) , Vb S (O V)
        - S Vb M , L2 O2 (V2 S2) , V O
      not: da ga nadzoruje > da nadzoruje ga @clitic-second / da ga nadzorovati @verb-agrees / ali ga nadzoruje @fixed-pair(pod_pogojem,da)
    taking-precautions.1:
      say: V shranite=keep:shraniti+IMPERATIVE+POLITE | O izvod=copy pogodbe=agreement | M za_primer=in-case@in-case-with(za_primer) , | L2 da=that-clause | V2b bi=CONDITIONAL | X2 si=REFLEXIVE | S2 izvajalec=contractor | V2 premislil=change-mind .
      also:
        - (V O) M , L2 V2b X2 (S2 V2) / M , L2 V2b X2 S2 V2 , (V O)
        - M , L2 V2b X2 V2 S2 , (V O)
      not: da bi si > bi si @word-needed(da) / da si bi @word-before-word(bi,si) / ki bi si @word-for-this-sense(da,ki)
    taking-precautions.2:
      say: O@topic-first rezervacijo=booking | V morava=must+we+DUAL | Vb potrditi=confirm | T danes=today , | L2 sicer=otherwise@otherwise-with(sicer) | V2b bova=FUTURE+we+DUAL | V2 izgubila=forfeit | O2 aro=deposit .
      clauses: 2=main
      also:
        - (O V (Vb T) / T V (Vb O) / V (T Vb O)) , L2 V2b (V2 O2)
        - (Vb V O T / O T V Vb) , L2 V2b (V2 O2)
      not: sicer bova izgubila > sicer izgubila bova @clitic-second / razen bova izgubila @word-for-this-sense(sicer,razen) / sicer bova izgubiti @verb-form-after(bova,PARTICIPLE)
    taking-precautions.3:
      say: V prinesla=bring | Vb sem=PAST+i | O nekaj=a-few vzorcev=sample | M za_primer=in-case@in-case-with(za_primer) , | L2 če=if | V2b bi=CONDITIONAL | S2 stranke=client | V2 želele=want:želeti | V2c primerjati=compare | O2 barve=color .
      also:
        - (V Vb O M / O Vb V M / V Vb O) , L2 V2b (S2 V2) V2c O2 / M , L2 V2b (S2 V2) V2c O2 , Vb V O ~M
        - O Vb V , L2 V2b (S2 V2) V2c O2 ~M
        - (V Vb O / O Vb V) M , L2 V2b S2 V2 O2 V2c
    taking-precautions.4:
      say: P na=at:na tej=this tržnici=market | V moraš=must+you | Vb barantati=haggle , | L2 sicer=otherwise@otherwise-with(sicer) | V2b boš=FUTURE+you | V2 plačala=pay | O2 dvakrat=twice toliko=much:toliko .
      clauses: 2=main
      also:
        - (V Vb) P , L2 V2b V2 O2
        - V P Vb , L2 V2b V2 O2 / (P V Vb / Vb V P) , L2 V2b O2 V2
    taking-precautions.5:
      say: X [ prosim=please ] , | M@manner-before-verb jasno=clearly:jasno | V opredelite=formulate+IMPERATIVE+PLURAL | O [ svoje=your:svoj ] zahteve=requirement , | L2 sicer=otherwise@otherwise-with(sicer) | V2b bo=FUTURE | T2 [ že=already ] od=from:od začetka=outset | V2 prihajalo=come:prihajati>exist | O2 do=to:do nesporazumov=misunderstanding .
      clauses: 2=main
      also:
        - (X , (M V O) / O , X , M V / M V O , X) , L2 V2b (T2 V2 O2)
        - (V O M , X / M V , X , O / O M V , X / V , X , (O M)) , L2 V2b (T2 V2 O2)
      not: sicer bo > razen bo @word-for-this-sense(sicer,razen) / sicer @word-needed(bo) / sicer bodo @impersonal-no-subject
    story.1:
      say: S Mia=mia | Vb je=PAST | V hotela=want | Vc najeti=rent-verb | O prazno=empty delavnico=workshop gospoda_Silve=mr-silva , | L2 a=but:a | X2 se=REFLEXIVE | V2b je=PAST | V2 bala=fear-verb , | L3 da=that-clause | V3 bo=be+FUTURE | S3 cena=price | C3 previsoka=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V pripravila=prepare+she | Vb je=PAST | O dodelan=elaborate govor=speech | M za_primer=in-case , | L2 da=that-clause | V2b bi=CONDITIONAL | V2 morala=must+she | M2 z=with njim=he | V2c barantati=haggle .
    story.3:
      say: V uporabljate=use+you+POLITE | O jo=it:ona | X lahko=may-allowed:lahko | M zastonj=for-free , | Mb pod_pogojem=on-condition-that , | L2 da=that-clause | T2 ob=on:ob nedeljah=sunday | M2 z=with mano=i | V2 pijete=drink+you+POLITE | O2 čaj=tea .
    story.4:
      say: Vb dovoliti=let | R mi=i+DATIVE | V morate=must+you+POLITE , | L2 da=that-clause | V2 prinesem=bring+i | O2 torto=cake , | L3 sicer=otherwise | O3 vaše=your:vaš ponudbe=offer-noun | V3 ne=not morem=can+i | V3b sprejeti=accept .
      clauses: 2=O 3=main
    story.5:
      say: S njun=their:njun nedeljski=sunday:nedeljski čaj=tea | Vb je=PAST | V postal=become | C edino=only-adj srečanje=appointment:srečanje , | P2 na=for:na katero=RELATIVE | S2 Mia=mia | V2b ni=not+PAST | T2 nikoli=never | V2 zamudila=late:zamuditi .
      clauses: 2=in-C
  questions:
    - Kaj želi gospod Silva v zameno? | Družbo ob nedeljah. | Pomoč na vrtu. | Nizko najemnino.
    - Pri čem vztraja Mia? | Da bo prinesla torto. | Da bo prebelila stene. | Da podpišeta pogodbo.

drama:
  title: Napetost
  patterns:
    instant-succession:
      name: En dogodek takoj za drugim
      shape: komaj je S V+l , že je S V+l
      notes: as-soon-as-with(komaj) fixed-pair(komaj,že) clitic-second
    not-until-then:
      name: Ko poudarimo, kako pozno se kaj zgodi
      shape:
        - šele ko S V , V O
        - šele po T S V O
      notes: only-after-with(šele) word-for-this-sense(šele,samo) clitic-second
  sentences:
    instant-succession.1:
      say: L2 komaj=no-sooner@as-soon-as-with(komaj) | V2b sva=PAST+we+DUAL | V2 zlezla=climb:zlesti | P2 v=into kanu=canoe , | L@correlative-opens-main(že) [ že=already>than ] | X se=REFLEXIVE | Vb je=PAST | V začel=begin+it | Vc potapljati=sink-verb .
      also:
        - L2 V2b V2 P2 , X Vb L V Vc
        - (L2 V2b P2 V2 / P2 V2b L2 V2) , L X Vb V Vc
      not: komaj sva zlezla > komaj zlezla sva @clitic-second / komaj sva zlezel @dual-for-two / komaj sva zlesti @auxiliary-forms-tense(sva,PAST)
    instant-succession.2:
      say: L2 komaj=no-sooner@as-soon-as-with(komaj) | V2b je=PAST | S2 nevihta=storm | V2 dosegla=reach | O2 mesto=town , | L@correlative-opens-main(že) [ že=already>than ] | Vb so=PAST | S luči=light-lamp | V začele=begin | Vc utripati=flicker .
      also:
        - L2 V2b S2 V2 O2 , (L Vb V (S Vc) / Vb S L V Vc)
        - L2 V2b S2 O2 V2 , L Vb S V Vc
        - nevihta je komaj dosegla mesto, že so luči začele utripati.
      not: že so luči > še so luči @fixed-pair(komaj,že) / kot so luči @fixed-pair(komaj,že) / že luči @word-needed(so)
    instant-succession.3:
      say: L2 komaj=hardly@as-soon-as-with(komaj) | V2b sem=PAST+i | V2 odprl=open | O2 vrata=gate , | L@correlative-opens-main(že) [ že=already>when-link ] | O me=i | Vb je=PAST | V@verb-before-new-subject napadla=attack | S@new-subject-last podivjana=ferocious gos=goose .
      also:
        - L2 V2b V2 O2 , (L O Vb S V / O Vb L V S)
        - L2 V2b O2 V2 , L O Vb (V S)
      not: že me je > še me je @fixed-pair(komaj,že) / že je me @word-before-word(me,je) / že mi je @object-case(ACCUSATIVE)
    instant-succession.4:
      say: L2 komaj=no-sooner@as-soon-as-with(komaj) | V2b so=PAST+they | V2 kupili=buy | O2 delnice=share-stock , | L@correlative-opens-main(že) [ že=already>than ] | Vb je=PAST | S cena=price | V strmoglavila=plummet .
      also: L2 V2b (V2 O2) , (L Vb (S V) / Vb S L V)
    instant-succession.5:
      say: L2 komaj=barely@as-soon-as-with(komaj) | V2b je=PAST | S2 Tom=tom | V2 položil=put | O2 ribo=fish | P2 na=on mizo=table , | L@correlative-opens-main(že) že=already>when-link | Vb je=PAST | S mačka=cat | V planila=pounce | P nanjo=on+it:ona .
      also:
        - (L2 V2b S2 / S2 V2b L2) (V2 O2 P2) , (L Vb (S V P) / Vb S L V P)
        - L2 V2b S2 (V2 O2 P2) , Vb (S V P) ~L
    not-until-then.1:
      say: L2 šele=only:šele@only-after-with(šele) [ potem=after:potem_ko ] ko=when-link>after | V2b sem=PAST+i | V2 plačal=pay , | Vb sem=PAST+i | V ugotovil=realize , | C3 kako=how naiven=naive | V3b sem=PAST+i | V3 bil=be+PAST .
      clauses: 3=O
      also: C3 V3b V3 , Vb V , L2 V2b V2 / V Vb , C3 V3b V3 , L2 V2b V2
      not: šele potem ko > še potem ko @word-for-this-sense(šele,še) / šele po @word-for-this-sense(potem_ko,po) / šele potem kdaj @word-for-this-sense(ko,kdaj)
    not-until-then.2:
      say: L2 šele=only:šele>not+until@only-after-with(šele) ko=when-link | X2 se=REFLEXIVE | V2b je=PAST | S2 megla=fog | V2 razkadila=clear-disperse , | Vb sva=PAST+we+DUAL | V zagledala=see:zagledati | O obris=silhouette gradu=castle .
      also:
        - L2 X2 V2b V2 S2 , Vb V O / (O Vb V / V Vb O) , L2 X2 V2b (S2 V2)
        - L2 X2 V2b (S2 V2) , Vb O V
      not: šele ko > šele dokler / šele kdaj @fixed-expression(šele_ko) / ne dokler @only-after-with(šele)
    not-until-then.3:
      say: T šele=only:šele@only-after-with(šele) po=after dolgi=long preiskavi=investigation | Vb je=PAST | S direktor=director | V priznal=admit | O jemanje=take:jemanje podkupnin=bribe .
      also:
        - S Vb (T V O) / O Vb S V T
        - T Vb (S O V / V S O)
    not-until-then.4:
      say: S ta=this semena=seed | Vb bodo=FUTURE | V vzklila=sprout , | L2 šele=only:šele>until@only-after-with(šele) ko=when-link | V2 bo=be+FUTURE | S2 zemlja=soil | C2 dovolj=enough topla=warm .
      also:
        - L2 V2 S2 C2 , Vb (S V)
        - V Vb S , L2 V2 S2 C2
        - S Vb , L2 V2 S2 C2 , V
      not: šele ko bo zemlja > šele dokler bo zemlja @fixed-expression(šele_ko) / šele ko zemlja bo @clitic-second / šele kdaj bo zemlja @word-for-this-sense(ko,kdaj)
    not-until-then.5:
      say: L2 šele=only:šele@only-after-with(šele) ko=when-link | V2b bosta=FUTURE+you-plural+DUAL | V2 dosegla=reach | O2 vrh=summit , | Vb bosta=FUTURE+you-plural+DUAL | V videla=see | O celotno=whole:celoten panoramo=panorama .
      also:
        - (O Vb V / V Vb O) , L2 V2b V2 O2
        - L2 V2b (V2 O2) , Vb (V O)
    story.1:
      say: L2 komaj=no-sooner | V2b je=PAST | S2 Leo=leo | V2 prišel=come>reach | P2 do=to:do mostu=bridge , | L@correlative-opens-main(že) že=already>than | Vb je=PAST | P v=in reki=river | V zagledal=see:zagledati+he | O majhno=small roko=hand .
    story.2:
      say: M@manner-before-verb nagonsko=instinctively | X se=REFLEXIVE | Vb je=PAST | V pognal=plunge+he | P v=into ledeno=icy vodo=water | L2 in=and | X2 se=REFLEXIVE | M2@manner-before-verb silovito=fiercely | V2 boril=fight | O2 s=with>against tokom=current-water .
      clauses: 2=main
    story.3:
      say: L2 šele=only:šele ko=when-link>after | V2b je=PAST | V2 priplaval=swim:priplavati+he | P2 nazaj=back , | Vb je=PAST | V opazil=notice+he , | L3 da=that-clause | V3b je=PAST | V3 rešil=rescue+he | O3 veliko=large lutko=doll:lutka .
      clauses: 3=O
    story.4:
      say: S položaj=situation | X se=REFLEXIVE | Vb je=PAST | V zdel=seem | C smešen=ludicrous , | L2 dokler=until | V2b ni=not+PAST | P2 k=to>toward njemu=he | M2 v=in solzah=tear | V2@verb-before-new-subject pritekla=run:priteči+come | S2@new-subject-last Sarina=sara+POSSESSIVE mala=small:mali hčerka=daughter .
    story.5:
      say: O@topic-first to=that:ta lutko=doll:lutka | V išče=search+she | T@focus-last že=already ves=all dan=day , | L2 zato=so | V2 si=be+you | T2 zdaj=now | C2 njen=her junak=hero .
      clauses: 2=main
  questions:
    - Kaj je Leo potegnil iz reke? | Lutko. | Otroka. | Psa.
    - Koga je reševanje najbolj osrečilo? | Sarino hčerko. | Tomovo mlajšo sestro. | Miino šefinjo.

likeness:
  title: Podobnost
  patterns:
    imagined-likeness:
      name: Primerjava z nečim namišljenim
      shape:
        - S V , kot da bi S V+l
        - S V , kot da S V
      notes: as-if-with(kot_da) verb-form-after(bi,PARTICIPLE) clitic-second
    drawing-a-parallel:
      name: Ko potegnemo vzporednico
      shape:
        - tako kot S V O , tako S V O
        - S V O , tako kot S V O
      notes: just-as-with(tako_kot) parallel-halves
  sentences:
    imagined-likeness.1:
      say: M s=with [ svojimi=his:svoj ] sodelavci=colleague | V govori=speak+he>talk+he , | L2 kot=as-if@as-if-with(kot_da) [ da=as-if+PART ] | V2b bi=CONDITIONAL | V2 bili=be+PARTICIPLE+they | C2 njegovi=his podrejeni=subordinate .
      also: V M , L2 V2b V2 C2
      not: kot da bi bili > kako da bi bili @word-for-this-sense(kot,kako) / kot da bi biti @verb-form-after(bi,PARTICIPLE) / kot da bili @word-needed(bi)
    imagined-likeness.2:
      say: M@manner-before-verb samovšečno=smugly | X se=REFLEXIVE | Vb je=PAST | V nasmehnila=smile+she , | L2 kot=as-if@as-if-with(kot_da) [ da=as-if+PART ] | V2b bi=CONDITIONAL | O2 odgovor=answer-noun | V2 poznala=know:poznati+she | T2@focus-last [ že=already ] od=from:od začetka=beginning .
      also: (M X Vb V / V X Vb M) , L2 V2b (O2 V2 T2)
    imagined-likeness.3:
      say: M zakaj=why | O me=i | V@verb-after-clitics gledaš=look+you , | L2 kot=as-if@as-if-with(kot_da) [ da=as-if+PART ] | V2b bi=CONDITIONAL | V2 rekel=say+i | O2 kaj=something:kaj netaktnega=insensitive ?
      also: M O V , L2 V2b O2 V2
      not: bi rekel > bi rečem / bi reči @verb-form-after(bi,PARTICIPLE) / rekel bi @clitic-second
    imagined-likeness.4:
      say: S stari=old pralni_stroj=washing-machine | V ropota=rumble , | L2 kot=as-if@as-if-with(kot_da) [ da=as-if+PART ] | V2b bi=CONDITIONAL | P2 skozi=through kuhinjo=kitchen | V2@verb-before-new-subject vozil=drive>pass | S2@new-subject-last vlak=train .
      also:
        - S V , L2 V2b (P2 V2 S2)
        - V S , L2 V2b (P2 V2 S2)
    imagined-likeness.5:
      say: O@topic-first vodo=water | V porabljamo=use:porabljati+we , | L2 kot=as-if@as-if-with(kot_da) [ da=as-if+PART ] | V2b bi=CONDITIONAL | V2 bili=be+PARTICIPLE | S2 viri=resource našega=our planeta=planet | C2 neomejeni=limitless .
      also: (O V) , L2 V2b (V2 S2) C2
      not: kot da bi bili > da kot bi bili @fixed-expression(kot_da) / kot da bi bil @verb-agrees / kot da bi biti @verb-form-after(bi,PARTICIPLE)
    drawing-a-parallel.1:
      say: L2 [ tako=just-as+PART ] kot=just-as@just-as-with(tako_kot) | S2 tekač=runner | V2 potrebuje=need | O2 vzdržljivost=stamina , | L@correlative-opens-main(tako) [ tako=thus ] | S pisatelj=writer | V potrebuje=need | O potrpljenje=patience .
      also:
        - L2 (S2 V2) O2 , L (S V) O / S V O , L2 (S2 V2) O2
        - pisatelj potrebuje potrpljenje tako kot tekač vzdržljivost.
        - tako kot tekač potrebuje vzdržljivost, tako pisatelj potrpljenje.
      not: kot tekač > kako tekač @word-for-this-sense(kot,kako) / kot da tekač @word-for-this-sense(tako_kot,kot_da) / kot tekaču @subject-case(NOMINATIVE)
    drawing-a-parallel.2:
      say: L2 [ tako=just-as+PART ] kot=just-as@just-as-with(tako_kot) | X2 lahko=can:lahko | S2 pesem=song | V2 obudi=evoke | O2 spomine=memory-recollection , | L@correlative-opens-main(tako) [ tako=thus ] | O jih=they | V@verb-after-clitics lahko=can:lahko | S@new-subject-last tudi=also znan=familiar vonj=smell-noun .
      also:
        - L2 (S2 X2 V2 O2 / X2 O2 V2 S2 / O2 X2 V2 S2) , L O V S
        - tako kot pesem lahko tudi znan vonj obudi spomine.
        - tako kot pesem lahko spomine obudi tudi znan vonj.
        - tudi znan vonj lahko obudi spomine, tako kot jih lahko pesem.
        - tudi znan vonj lahko obudi spomine tako kot pesem.
      notes: repeat-left-out
    drawing-a-parallel.3:
      say: L2 [ tako=just-as+PART ] kot=just-as@just-as-with(tako_kot) | S2 zajedavci=parasite | V2 slabijo=weaken | O2 drevo=tree , | L@correlative-opens-main(tako) [ tako=thus ] | S prevara=deceit | V slabi=weaken | O prijateljstvo=friendship .
      also:
        - L2 (S2 V2) O2 , L (S V) O / S V O , L2 S2 V2 O2
        - prevara slabi prijateljstvo tako kot zajedavci drevo.
      not: kot zajedavci slabijo > kako zajedavci slabijo @word-for-this-sense(kot,kako) / kot zajedavci slabiti / kot zajedavci slabita @verb-agrees
    drawing-a-parallel.4:
      say: L2 [ tako=just-as+PART ] kot=just-as@just-as-with(tako_kot) | V2b sem=PAST | X2 se=REFLEXIVE | S2 [ jaz=i ] | V2 učila=learn:učiti_se | M2 od=from:od [ svoje=my:svoj ] predhodnice=predecessor:predhodnica , | L@correlative-opens-main(tako) [ tako=thus ] | X se=REFLEXIVE | Vb boste=FUTURE | S [ vi=you:vi+POLITE ] | V učili=learn:učiti_se | M od=from:od mene=i .
      also:
        - L2 V2b X2 (S2 V2) M2 , L X Vb (S (V M) / V S M) / M X Vb S V , L2 V2b X2 S2 V2 M2
        - V X Vb M , L2 V2b X2 S2 V2 M2 / L2 V2b X2 S2 M2 V2 , L X Vb S (V M)
    drawing-a-parallel.5:
      say: S otroci=child | X se=REFLEXIVE | V zanašajo=rely | O na=on tolažbo=reassurance staršev=parent , | L2 [ tako=just-as+PART ] kot=just-as@just-as-with(tako_kot) | X2 se=REFLEXIVE | S2 rastline=plant | V2 zanašajo=rely | O2 na=on svetlobo=light .
      also:
        - L2 X2 S2 V2 O2 , X S V O / S X O V , L2 X2 S2 V2 O2
        - S X V O L2 S2 O2 ~X2 ~V2
        - S X V O , L2 X2 S2 O2 V2 / L2 X2 S2 V2 O2 , X S O V
        - S X V O , L2 X2 S2 O2 ~V2
      not: kot se rastline > kako se rastline @word-for-this-sense(kot,kako) / kot rastline se @clitic-second / kot se rastlin @subject-case(NOMINATIVE)
    story.1:
      say: S Tomova=tom+POSSESSIVE nova=new vajenka=apprentice:vajenka | Vb je=PAST | V strmela=stare | O v=into zažgano=burn omako=sauce , | L2 kot_da=as-if | V2b bi=CONDITIONAL | V2 bilo=be+PARTICIPLE | C2 konec=end>end-verb sveta=world .
    story.2:
      say: L2 tako_kot=just-as | X2 se=REFLEXIVE | S2 otrok=child | M2 s=by:z padci=fall:padec | V2 nauči=learn | V2b hoditi=walk , | X se=REFLEXIVE | S kuhar=cook-noun | V uči=learn:učiti_se | M iz=from>through napak=mistake .
    story.3:
      say: V izvlekel=take-out+he | Vb je=PAST | O popolnoma=completely črno=black ponev=frying-pan | L2 in=and | O2 jo=it:ona | V2 držal=hold , | L3 kot_da=as-if | V3b bi=CONDITIONAL | V3 bila=be+PARTICIPLE+it | C3 dragocen=precious dragulj=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@topic-first tole=this:tale | Vb sem=PAST+i | V zažgal=burn | T na=on svoj=my:svoj prvi=first kuharski=cook-noun:kuharski dan=day | L2 in=and | S2 gasilci=firefighter | V2b so=PAST | V2 morali=must | V2c priti=come | T2 dvakrat=twice .
      clauses: 2=main
    story.5:
      say: V zasmejala=laugh:zasmejati_se+she | X se=REFLEXIVE | Vb je=PAST | L2 in=and | V2 začela=begin | T2 znova=again:znova , | P3 nad=over štedilnikom=stove | L3 pa=and:pa+CONTRAST | T3 zdaj=now | V3@verb-before-new-subject visita=hang+DUAL | S3@new-subject-last dve=two črni=black ponvi=frying-pan+DUAL .
      clauses: 2=main 3=main
  questions:
    - Zakaj je bila vajenka potrta? | Zažgala je omako. | Razbila je krožnik. | Tom je kričal nanjo.
    - Kdo je uničil staro ponev? | Tom. | Omar. | Nina.

degrees:
  title: Stopnje
  patterns:
    even-less-likely:
      name: Ko izključimo nekaj še manj verjetnega
      shape:
        - S ne V niti O , kaj šele O
        - S komaj V , kaj šele da bi V+l
      notes: let-alone-with(kaj_šele) fixed-expression(kaj_šele) negative-concord(niti)
    correcting-an-impression:
      name: Popravljanje napačnega vtisa
      shape:
        - S še zdaleč ni C , ampak V O
        - S ni toliko C kot C
      notes: far-from-with(še_zdaleč_ne) not-so-much-with(ne_toliko_…_kot) negative-concord(še_zdaleč)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X komaj=barely | V zna=can:znati | Vb skuhati=boil | O jajce=egg , | L2 kaj=let-alone+PART šele=let-alone@let-alone-with(kaj_šele) | V2 pripraviti=prepare | O2 zahtevno=elaborate:zahteven večerjo=dinner .
      also:
        - S (V X Vb O / X O V Vb / V X O Vb) , L2 V2 O2
        - S V Vb X O , L2 V2 O2 / S O X V Vb , L2 V2 O2
        - S (X V) Vb O , L2 O2 ~V2
      not: kaj šele > šele kaj / kaj samo / kar šele @fixed-expression(kaj_šele)
    even-less-likely.2:
      say: V nimam=have+not+i | O časa=time | Vb prebrati=read:prebrati | Ob [ niti=even:niti ] povzetka=synopsis , | Oc@focus-last kaj=let-alone+PART šele=let-alone@let-alone-with(kaj_šele) celega=whole scenarija=screenplay .
      also:
        - Ob V O Vb , Oc
        - nimam časa niti prebrati povzetka, kaj šele celega scenarija.
        - nimam niti časa prebrati povzetka, kaj šele celega scenarija.
    even-less-likely.3:
      say: V ne=not moreva=can+we+DUAL | X si=REFLEXIVE | Vb privoščiti=afford | O [ niti=even:niti ] stanovanja=apartment v=in predmestju=suburb>suburban , | Ob@focus-last kaj=let-alone+PART šele=let-alone@let-alone-with(kaj_šele) hiše=house ob=next-to vodi=water>waterfront .
      also: O X V Vb , Ob / Vb X V O , Ob
      not: kaj šele hiše > kaj že hiše / kar šele hiše @fixed-expression(kaj_šele) / kaj šele hiša @negation-case(GENITIVE)
    even-less-likely.4:
      say: S niti=even:niti@negative-concord(niti) profesionalec=professional-noun | Vb ne=not bi=CONDITIONAL | V mogel=can | Vc delati=work | M s=with tako=such natančnostjo=precision , | Sb@focus-last kaj=let-alone+PART šele=let-alone@let-alone-with(kaj_šele) amater=amateur .
      also:
        - M (Vb V Vc S / S Vb V Vc) , Sb / S , Sb , Vb V Vc M
        - S Vb V M Vc , Sb / S M Vb V Vc , Sb
      not: ne bi mogel > bi mogel @negative-concord(niti) / ne bi moral @word-for-this-sense(moči,morati) / ne bi moči @verb-form-after(bi,PARTICIPLE)
    even-less-likely.5:
      say: T nikoli=never | Vb ni=not+PAST | V pokazal=show+he | O [ nobenega=none>any ] kesanja=remorse , | L2 kaj=let-alone+PART šele=let-alone@let-alone-with(kaj_šele) da=that-clause | V2b bi=CONDITIONAL | X2 se=REFLEXIVE | V2 opravičil=apologize | M2 za=for [ svoje=his:svoj ] nedopustno=inexcusable:nedopusten vedenje=behavior .
      also:
        - (T Vb V O / O (T Vb) V) , L2 V2b X2 (V2 M2)
        - Vb T V O , L2 V2b X2 (V2 M2)
    correcting-an-impression.1:
      say: S vaščani=villager | X še_zdaleč=far-from@far-from-with(še_zdaleč_ne) | Vb niso=not+PAST | V bili=be+PAST | C sovražni=hostile , | L2 ampak=but-rather:ampak | V2b so=PAST | O2 nas=we | V2 povabili=invite | P2 k=to skupnemu=share:skupen obroku=meal .
      clauses: 2=main
      also:
        - S Vb V X C , L2 V2b O2 V2 P2
        - (S Vb X V C / X Vb V S C / X S Vb V C) , L2 V2b O2 V2 P2
        - S X Vb V C , V2 V2b O2 P2 ~L2
      not: še_zdaleč niso bili > še_zdaleč so bili @negative-concord(še_zdaleč) / daleč od biti @far-from-with(še_zdaleč_ne) / še_zdaleč ne bili @past-negation-with(niso)
    correcting-an-impression.2:
      say: S vrednost=value tega=this prstana=ring | V ni=be+not | C toliko=much:toliko@not-so-much-with(ne_toliko_…_kot) finančna=financial | Cb kot=as sentimentalna=sentimental .
      not: toliko finančna kot > veliko finančna kot / toliko finančna od @fixed-pair(toliko,kot) / toliko finančen kot @adjective-agrees
    correcting-an-impression.3:
      say: S ti=this birokratski=bureaucratic postopki=procedure | X še_zdaleč=far-from@far-from-with(še_zdaleč_ne) | V ne=not prihranijo=save-economize | O časa=time , | L2 ampak=but-rather:ampak | R2 nam=we+DATIVE>our | O2 delo=work-noun | M2 neznansko=enormously | V2 zapletajo=complicate .
      clauses: 2=main
      also:
        - S (X V O / O X V) , L2 R2 (O2 M2 V2 / M2 V2 O2)
        - S X V O , L2 R2 M2 O2 V2
        - ti birokratski postopki nam še zdaleč ne prihranijo časa, ampak delo neznansko zapletajo.
        - ti birokratski postopki nam še zdaleč ne prihranijo časa, ampak neznansko zapletajo delo.
    correcting-an-impression.4:
      say: S njen=her uspeh=success | V ne=not izvira=come:izvirati | M toliko=much:toliko@not-so-much-with(ne_toliko_…_kot) iz=from sreče=luck | Mb kot=as iz=from vestnega=conscientious dela=work-noun .
      not: sreče kot > sreče od / sreče kako @fixed-pair(toliko,kot) / sreča kot @preposition-takes-case(iz,GENITIVE)
    correcting-an-impression.5:
      say: S vaša=your:vaš knjiga=book | X še_zdaleč=far-from@far-from-with(še_zdaleč_ne) | V ni=be+not | C površinska=superficial , | L2 temveč=but-rather | V2 odpira=raise-question | O2 globoka=profound vprašanja=question o=about krivici=injustice .
      clauses: 2=main
      also:
        - S V X C , L2 V2 O2
        - X S V C , L2 V2 O2
        - S X V C , V2 O2 ~L2
    story.1:
      say: T pred=before svojim=her:svoj prvim=first javnim=public predavanjem=lecture | X se=REFLEXIVE | S Nina=nina | Vb ni=not+PAST | V mogla=can | Vc sprostiti=relax , | L2 kaj_šele=let-alone | V2 zaspati=fall-asleep>sleep .
    story.2:
      say: V ne=not bojim=fear-verb+i>afraid+i | X se=REFLEXIVE | O toliko=much:toliko govorjenja=speak:govorjenje | Ob kot=as vprašanj=question tistega=that čudaškega=eccentric profesorja=professor .
    story.3:
      say: M na=to:na njeno=her grozo=dismay | X se=REFLEXIVE | Vb je=PAST | S profesor=professor | T vse=all>throughout predavanje=lecture | V mrščil=frown | L2 in=and | T2 nato=then:nato | V2 dvignil=raise | O2 roko=hand .
      clauses: 2=main
    story.4:
      say: O@topic-first njene=her raziskave=research | X še_zdaleč=far-from | Vb ni=not+PAST | V kritiziral=criticize+he , | L2 ampak=but-rather:ampak | O2 jo=it:ona | V2b je=PAST | V2 označil=call-name:označiti | C2 za=as:za pronicljivo=insightful | L3 in=and | V3 ponudil=offer | O3 sodelovanje=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V mrščil=frown+he | X se=REFLEXIVE | Vb je=PAST | M samo=only zato=so , | L2 ker=because | V2b je=PAST | O2 očala=glasses | V2 pustil=leave-behind+he | P2 na=on vlaku=train .
  questions:
    - Kaj je ponudil profesor? | Da bo sodeloval z Nino. | Da bo objavil njeno predavanje. | Da bo popravil njene napake.
    - Zakaj se je profesor mrščil? | Ni imel očal. | Ni dobro slišal. | Bolela ga je glava.
