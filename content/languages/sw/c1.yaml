emphasis:
  title: Msisitizo
  patterns:
    singling-out:
      name: Kusisitiza mtu au kitu fulani
      shape: S ndiye aliye+V O
      notes: single-out-with(ndi-) verb-form-after(ndi-,RELATIVE)
      forms:
        - mtu → ndiye
        - kitu → ndicho
        - usahili → ndio
        - kejeli → ndizo
        - huko → ndiko
    leading-up:
      name: Kuelekeza kwenye jambo kuu
      shape: anacho+V ni C
      notes: lead-up-with(-cho-) be-for-identity(ni)
      forms:
        - ninahitaji → ninachohitaji
        - tunapenda → tunachopenda
  sentences:
    singling-out.1:
      say: S Nina=nina | V ndiye=be+EMPHASIS@single-out-with(ndiye) | V2@content-after-verb aliyekipata=find+RELATIVE | O2 kisukuku=fossil | P2 karibu_na=near daraja=bridge la_zamani=old .
      clauses: 2=C
      also: (V2 O2 P2 V S / P2 , S V V2 O2)
      not: ndiye > ndicho / ndilo / ndizo @word-agrees-with(ndiye,Nina)
    singling-out.2:
      say: S usahili=simplicity wa=of muundo=design huu=this | V ndio=be+EMPHASIS@single-out-with(ndio) | V2@content-after-verb unaoufanya=make+it+RELATIVE | V2b [ uwe=be+SUBJUNCTIVE ] | C2 mzuri=beautiful hivi=so-degree:hivi .
      clauses: 2=C
      also: usahili wa huu muundo ndio unaoufanya uwe mzuri hivi.
      not: ndio > ndiye / ndicho / ndilo @noun-class-agrees(usahili)
    singling-out.3:
      say: S wewe=you | V ndiye=be+EMPHASIS@single-out-with(ndiye) | V2@content-after-verb uliyenitia_moyo=reassure+i+RELATIVE | V3 nilipotaka=want+i+when-link | V3b kufunga=close | O3 studio=studio .
      clauses: 2=C 3=under-2
      also:
        - (V3 V3b O3 , S V V2 / V S V2 V3 V3b O3)
        - V2 V3 V3b O3 V S
    singling-out.4:
      say: P [ huko=there>in ] Tokyo=tokyo | V ndiko=be+EMPHASIS@single-out-with(ndiko) | V2@content-after-verb tulikoshirikiana=collaborate+we+RELATIVE | T2 kwa_mara_ya_kwanza=first-time | M2 katika=in>on mradi=project mkubwa=large .
      clauses: 2=C
      also: P V (V2 M2 T2 / T2 V2 M2)
    singling-out.5:
      say: S kejeli=sarcasm zake=his | V ndizo=be+EMPHASIS@single-out-with(ndizo) | V2@content-after-verb zinazowaudhi=offend+RELATIVE | O2 wenzake=colleague:mwenzi+his , | L3 [ wala=nor ] | V3 si=be+not | C3 ukosoaji=criticism wake=his .
      clauses: 2=C 3=main
      also: (S , L3 V3 C3 , V V2 O2 / L3 V3 C3 , S V V2 O2)
      not: ndizo zinazowaudhi > ndiye zinazowaudhi / ndizo anayewaudhi @noun-class-agrees(kejeli) / ndizo kuwaudhi @verb-form-after(ndizo,RELATIVE)
    leading-up.1:
      say: V2@clause-before-main ninachohitaji=need+i+RELATIVE>what+need+i@lead-up-with(-cho-) | V ni=be | C chumba=room kikubwa=big>spacious chenye=with:-enye mzunguko=ventilation mzuri=good wa_hewa=ventilation+PART .
      clauses: 2=S
      also: ninachohitaji ni chumba kikubwa chenye mzunguko wa hewa mzuri.
      not: ninachohitaji > ninayehitaji @lead-up-with(-cho-) / nichonahitaji @word-before-word(-na-,-cho-) / nini ninahitaji @word-for-this-sense(-cho-,nini)
    leading-up.2:
      say: V2@clause-before-main kinachotuvutia=attract+we+RELATIVE>what+admire+we@lead-up-with(-cho-) | M2 zaidi=most:zaidi | M2b kwa=to>about Nina=nina | V ni=be | C ustahimilivu=resilience wake=her [ katika=in ] nyakati=times-period ngumu=difficult .
      clauses: 2=S
      also: (M2b , V2 M2 / V2 M2b M2) V C
    leading-up.3:
      say: V2@clause-before-main kinachowatia_wasiwasi=worry-someone+RELATIVE>what+worry-someone@lead-up-with(-cho-) | O2 watafiti=researcher+PLURAL | V ni=be | C upotevu=loss wa=of bioanuwai=biodiversity katika=in mito=river+PLURAL yetu=our .
      clauses: 2=S
      not: kinachowatia_wasiwasi > gani kinawatia_wasiwasi / anayewatia_wasiwasi / kinayowatia_wasiwasi @lead-up-with(-cho-)
    leading-up.4:
      say: V2@clause-before-main ninachotaka=want+i+RELATIVE@lead-up-with(-cho-) | T2 baada_ya=after mkutano=meeting wa_kuchosha=tedious | V ni=be | C matembezi=walk-noun ya_kuburudisha=refreshing | X tu=only>all .
      clauses: 2=S
      also:
        - (V2 X T2 V C / T2 , V2 (X V-C))
        - ninachotaka baada ya mkutano wa kuchosha ni matembezi tu ya kuburudisha.
      not: ninachotaka > ninayetaka @lead-up-with(-cho-) / nichonataka @word-before-word(-na-,-cho-) / nini ninataka @word-for-this-sense(-cho-,nini)
    leading-up.5:
      say: V2@clause-before-main unachopaswa=should+you+RELATIVE>what+should+you@lead-up-with(-cho-) | V2b kufanya=do | T2 kwanza=first-adv | V ni=be | C kuchomoa=unplug kila=every kifaa_cha_umeme=appliance [ kilicho=be+RELATIVE ] jikoni=kitchen+in .
      clauses: 2=S
      also:
        - (T2 , V2 V2b V C / V2 V2b V (T2 C))
        - V2 T2 V2b V C
    story.1:
      say: T kila=every asubuhi=morning , | S Bwana_Silva=mr-silva | V aligundua=discover+PAST | L2 kwamba=that-clause | S2 mche=seedling mwingine=other | V2 umetoweka=disappear | P2 bustanini=garden mwake=his .
      clauses: 2=O
    story.2:
      say: V nina=have+i>be+i | O uhakika=certain | S2 mbwa=dog wako=your | V2 ndiye=be+EMPHASIS | V2b anayeharibu=destroy+RELATIVE | O2 mboga=vegetable zangu=my .
      clauses: 2=C
    story.3:
      say: S Tom=tom | V alikubali=agree-consent+PAST | M shingo_upande=reluctantly | Vb kukesha=spend-time:kukesha | Mb naye=with+he | T usiku=night wa_baridi=chilly | V2 wakiilinda=protect>watch | O2 bustani=garden .
    story.4:
      say: V2@clause-before-main walichokiona=see+they+RELATIVE>what+see+they | T2 saa_sita_usiku=midnight | V ni=be | C jeshi=army la=of konokono=snail | V3 likipiga_gwaride=march-verb | P3 kuelekea=toward kwenye=at letasi=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T siku=day iliyofuata=next:-liofuata , | S mbwa=dog | V aliombwa_msamaha=apologize+PASSIVE>receive+apology | M rasmi=formal | L2 na=and | V2 kupewa=give+PASSIVE>receive | O2 mfupa=bone mkubwa_mno=enormous .
      clauses: 2=main
  questions:
    - Ni nini kilichokuwa kikiharibu mboga? | Konokono. | Njiwa. | Mbwa wa Tom.
    - Mbali na kuombwa msamaha, mbwa alipata nini? | Mfupa. | Mpira. | Blanketi.

whatever-happens:
  title: Liwalo na liwe
  patterns:
    no-matter-how:
      name: Kusema kwamba kiwango hakibadili kitu
      shape:
        - hata V+e vipi , S V
        - hata V+e kiasi gani , S V
      notes: no-matter-with(hata_…_vipi) verb-form-after(hata,SUBJUNCTIVE)
    covering-every-case:
      name: Kujumuisha kila hali
      shape:
        - lolote litakalo+V , S V
        - S V , V+e au si+V+e
      notes: no-matter-with(-o_-ote) whether-or-not-with(upende_usipende)
      forms:
        - mtu → yeyote
        - jambo → lolote
        - ratiba → yoyote
        - mahali → popote
  sentences:
    no-matter-how.1:
      say: L2 hata=even>no-matter@no-matter-with(hata_…_vipi) | S2 Sara=sara | V2 achoke=tired+SUBJUNCTIVE | M2 vipi=how , | T daima=always | V huwatendea=act+APPLICATIVE>be+she | O wagonjwa=patient+PLURAL [ wake=her ] | M kwa=with:kwa staha=tactful .
      also:
        - ((L2 S2) V2 M2 , (T V (O M) / V O M T) / L2 V2 M2 , (S2 T) V (O M) / (S2 T) V (O M) , L2 V2 M2)
        - (L2 S2) V2 M2 , V (T O M / O T M)
        - (L2 V2 M2 , S2 V O M T / S2 V O M T , L2 V2 M2)
      not: achoke > choka / achoka @verb-form-after(hata,SUBJUNCTIVE) / wachoke @verb-agrees
    no-matter-how.2:
      say: L2 hata=even>no-matter@no-matter-with(hata_…_kiasi_gani) | V2 unisifie=flatter+you+i+SUBJUNCTIVE | M2 kiasi_gani=how-much>how+much , | V sitakuazima=lend+not+i+you | O gari=car langu=my .
      also: (V O , L2 V2 M2 / L2 V2 M2 , O V)
      not: unisifie > unanisifia / ulinisifia / kunisifia @verb-form-after(hata,SUBJUNCTIVE)
    no-matter-how.3:
      say: L2 hata=even>no-matter@no-matter-with(hata_…_mara_ngapi) | V2 tusafishe=clean-verb+we+SUBJUNCTIVE | O2 roshani=balcony | T2 mara=time-occasion>often ngapi=how-many>how , | S njiwa=pigeon | V hurudi=return+HABITUAL | T daima=always .
      also: (L2 V2 (O2 T2) , (S (V T) / T S V) / (S (V T) / T S V) , L2 V2 (O2 T2))
    no-matter-how.4:
      say: S mwandishi_wa_habari=journalist | X lazima=must | V achunguze=examine>check | O kila=every uvumi=rumor , | L2 hata=even>no-matter@no-matter-with(hata_…_kiasi_gani) | V2 uonekane=seem+SUBJUNCTIVE>sound-verb | C2 wa_kuaminika=plausible | M2 kiasi_gani=how-much>how .
      also:
        - (X S V O , L2 V2 C2 M2 / L2 V2 C2 M2 , (S X) V O)
        - (S X) V O , L2 V2 M2 C2
    no-matter-how.5:
      say: L2 hata=even>no-matter@no-matter-with(hata_…_vipi) | S2 kazi=task | V2 ionekane=seem+SUBJUNCTIVE | C2 ngumu=difficult>daunting | M2 vipi=how , | S wanawake=woman+PLURAL hawa=this | V wataimaliza=finish+it+FUTURE .
      also:
        - (S2 L2 V2 C2 M2 , S V / S V (S2 L2) V2 C2 M2)
        - hata kazi ionekane ngumu vipi, hawa wanawake wataimaliza.
        - hawa wanawake wataimaliza kazi, hata ionekane ngumu vipi.
        - hawa wanawake wataimaliza, hata kazi ionekane ngumu vipi.
        - kazi hata ionekane ngumu vipi, hawa wanawake wataimaliza.
        - L2 V2 C2 M2 , S V S2
      not: ionekane > kuonekana / ilionekana @verb-form-after(hata,SUBJUNCTIVE) / kionekane @noun-class-agrees(kazi)
    covering-every-case.1:
      say: S2 lolote=whatever@no-matter-with(lolote) | V2 litakalotokea=happen+RELATIVE | P2 kazini=work-noun+at , | V unaweza=can+you | Vb kuniambia=tell+i>confide+i | O siri=confide+PART [ zako=your ] | T daima=always .
      also: (S2 V2 P2 , (T V Vb O / V T Vb O) / (T V Vb O / V (T Vb-O)) , S2 V2 P2)
      not: litakalotokea > atakayetokea / kitakachotokea / itakayotokea @word-agrees-with(litakalotokea,lolote)
    covering-every-case.2:
      say: S yeyote=whoever@no-matter-with(yeyote) | V2 aliyebuni=design-verb+RELATIVE | O2 mtambo=mechanism huu=this wa_kistadi=ingenious | V alijua=know+PAST | O mengi=much | M kuhusu=about saa=clock .
      clauses: 2=in-S
      also: yeyote aliyebuni huu mtambo wa kistadi alijua mengi kuhusu saa.
      not: yeyote > lolote / chochote / zozote @word-agrees-with(yeyote,mtu)
    covering-every-case.3:
      say: X [ ni=be ] lazima=must | V tulipe=pay+we+SUBJUNCTIVE | O ankara=invoice , | V2 tuyapende=like+we+SUBJUNCTIVE@whether-or-not-with(tupende_au_tusipende) | O2 matokeo=result | L3 [ au=or ] | V3 tusiyapende=like+not+SUBJUNCTIVE .
      clauses: 3=beside-2
      also: (X V O , (V2-L3-V3 O2) / (V2 O2 L3 V3 / (V2-L3-V3 O2)) , X V O)
    covering-every-case.4:
      say: P2 popote=wherever@no-matter-with(popote) | S2 Mia=mia | V2 anapoenda=go+RELATIVE , | V hubeba=carry+HABITUAL>take | O daftari_la_michoro=sketchbook na=and penseli=pencil chache=a-few .
      also:
        - (P2 V2 , S2 V O / S2 V O P2 V2 / S2 P2 V2 V O)
        - popote Mia anapoenda, hubeba penseli chache na daftari la michoro.
        - popote anapoenda, Mia hubeba penseli chache na daftari la michoro.
        - Mia hubeba penseli chache na daftari la michoro popote anapoenda.
      not: anapoenda > anayeenda / anachoenda / kwenda @fixed-pair(popote,-po-)
    covering-every-case.5:
      say: O2@topic-first ratiba=itinerary yoyote=whichever@no-matter-with(yoyote) [ ya_safari=itinerary+PART ] | V2 utakayochagua=choose+you+RELATIVE , | V utalala=sleep+you>spend-time+you | T@duration-after-verb siku=day>night mbili=two | P kwenye=on:kwenye rasi=peninsula .
      also:
        - (O2 V2 , V P T / V (T P) , O2 V2)
        - ratiba ya safari yoyote utakayochagua, utalala siku mbili kwenye rasi.
        - ratiba ya safari yoyote utakayochagua, utalala kwenye rasi siku mbili.
        - utalala siku mbili kwenye rasi, ratiba ya safari yoyote utakayochagua.
    story.1:
      say: S Omar=omar | V alimwahidi=promise+PAST | R binti=daughter yake=his | L2 kwamba=that-clause | V2 atapiga=play-music+he | O2 gitaa=guitar | P2 kwenye=at sherehe=party yake=her , | V3 liwe_liwalo=whatever+happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T siku=day hiyo=that:hiyo | V hakuweza=can+not+he | Vb kulipata=find | O gitaa=guitar lake=his , | L2 licha_ya=despite>no-matter | V2 kulitafuta=search | M2 kwa_bidii=hard-adv .
    story.3:
      say: V2 uwe_na=have+you+SUBJUNCTIVE | O2 ala=instrument | L3 au=or | V3 usiwe_nayo=have+not , | S watoto=child+PLURAL kumi=ten | V wanatarajia=expect | O tamasha=concert .
      clauses: 3=beside-2
    story.4:
      say: V aligawa=hand-out+he | O sufuria=pot na=and miiko=spoon:mwiko+wooden , | L2 na=and | S2 tamasha=concert hilo=that:hiyo la_papo_kwa_papo=spontaneous | V2 likafanikiwa=succeed>be+success | M2 ajabu=phenomenal .
      clauses: 2=main
    story.5:
      say: S hicho=that:hiyo | V ndicho=be+EMPHASIS | C kitu=thing bora=good:bora zaidi=most:zaidi | V2 kilichowahi=ever+RELATIVE | V2b kutoka=come:kutoka+out | P2 kwenye=in:kwenye sufuria=pot zako=your .
      clauses: 2=in-C
  questions:
    - Omar alikuwa na tatizo gani? | Alikuwa amepoteza gitaa lake. | Alikuwa ameumia mkono. | Alikuwa amesahau nyimbo.
    - Watoto walizitumia sufuria kufanya nini? | Kupiga muziki. | Kupika supu. | Kujenga mnara.

hindsight:
  title: Kutazama nyuma
  patterns:
    another-present:
      name: Kuwazia jinsi jana tofauti ingebadili leo
      shape: kama S angali+V , S ange+V sasa
      notes: mixed-condition unreal-past-with(-ngali-) unreal-result-with(-nge-)
    deducing-the-past:
      name: Kukisia kilichotokea
      shape:
        - S atakuwa ame+Vb
        - huenda S ali+V
      notes: past-deduction-with(atakuwa_ame-) possibility-with(huenda)
  sentences:
    another-present.1:
      say: L2 [ kama=if ] | V2 ningalichaji=charge-battery+i+CONDITIONAL+PAST | O2 simu=phone [ yangu=my ] | T2 jana_usiku=last-night , | V tusingekuwa=be+not+we+CONDITIONAL@mixed-condition | Vb tumepotea=lost | T sasa=now .
      also: (L2 (T2 V2-O2) , (T V-Vb) / (T V-Vb) L2 (T2 V2-O2))
      not: tusingekuwa > hatukuwa / hatutakuwa / kutokuwa @unreal-result-with(-nge-)
    another-present.2:
      say: L2 [ kama=if ] | V2 ungalivaa=wear+you+CONDITIONAL+PAST | O2 viatu=shoe+PLURAL bora=good:bora , | V usingekuwa_na=have+not+you+CONDITIONAL@mixed-condition | O malengelenge=blister+PLURAL | T sasa=now .
      also: (L2 V2 O2 , T V O / (T V-O) L2 V2 O2)
      not: ungalivaa > utavaa / ukivaa / kuvaa @unreal-past-with(-ngali-)
    another-present.3:
      say: T leo=today | V angekuwa=be+he+CONDITIONAL@mixed-condition | C seremala=carpenter | L2 [ kama=if ] | V2 angalimaliza=finish+he+CONDITIONAL+PAST | O2 mafunzo=apprenticeship [ yake=his ] ya_ufundi=apprenticeship+PART .
      also: (V C T L2 V2 O2 / L2 V2 O2 , (T V-C))
    another-present.4:
      say: L2 [ kama=if ] | V2 wasingalifuja=squander+not+they+CONDITIONAL+PAST | O2 urithi=inheritance [ wao=their ] , | T bado=still | V wangemiliki=own-verb+they+CONDITIONAL@mixed-condition | O shamba_la_matunda=orchard .
      also: (L2 V2 O2 , V (T O) / (T V-O) L2 V2 O2)
      not: wangemiliki > walimiliki / watamiliki / kumiliki @unreal-result-with(-nge-)
    another-present.5:
      say: X [ je=QUESTION ] , | S Sara=sara | V angekuwa=be+CONDITIONAL@mixed-condition | C daktari=doctor | T leo=today | L2 [ kama=if ] | S2 wazazi=parent+PLURAL wake=her | V2 wasingalijitolea=sacrifice-verb+not+CONDITIONAL+PAST | M2 kiasi=amount>much hicho=that:hiyo>so-degree ?
      also: (X , (S T) V C L2 S2 V2 M2 / (X , L2 S2 V2 M2 / L2 S2 V2 M2 , X) , ((S T) V C / S V C T))
    deducing-the-past.1:
      say: S mtu_fulani=someone | V atakuwa=be+FUTURE>must-deduction@past-deduction-with(atakuwa_ame-) | Vb amekula=eat+PERFECT | O keki=cake , | L2 kwa_sababu=because | V2 kuna=exist | S2@existing-thing-after-verb chembechembe=crumb | P2 kila_mahali=everywhere .
      also: (S V Vb O , L2 P2 V2 S2 / L2 (P2 V2-S2) , S V Vb O)
      not: amekula > kula / ale @past-deduction-with(atakuwa_ame-) / wamekula @verb-agrees
    deducing-the-past.2:
      say: S pasipoti=passport yako=your | V haiwezi=can+not@past-deduction-with(haiwezi_kuwa_ime-) | Vb kuwa=be | Vc imeisha_muda=expire+PERFECT , | L2 kwa_sababu=because | V2 uliihuisha=renew+you+it | T2 mwaka=year jana=yesterday>last-previous tu=only .
      also:
        - (S V Vb Vc , L2 T2 V2 / L2 V2 T2 , S V Vb Vc)
        - pasipoti yako haiwezi kuwa imeisha muda, kwa sababu uliihuisha tu mwaka jana.
      not: kuwa imeisha_muda > imeisha_muda @word-needed(kuwa) / kuwa kuisha_muda @form-needed(PERFECT) / kuwa ameisha_muda @noun-class-agrees(pasipoti)
    deducing-the-past.3:
      say: X huenda=may@possibility-with(huenda) | V niliipoteza=misplace+i+PAST | O risiti=receipt | L2 [ wakati=while ] | V2 nilipokuwa=be+i+when-link | V2b nikipanga=tidy-verb | O2 ofisi=office .
      also:
        - (L2 V2 V2b O2 , X V O / X L2 V2 V2b O2 V O)
        - (X V O L2 V2b O2 / L2 V2b O2 , X V O) ~V2
        - (X O) V L2 V2 V2b O2
    deducing-the-past.4:
      say: S vipasha_joto=radiator+PLURAL | V ni=be | C baridi=cold , | L2 [ kwa_hiyo=so ] | S2 mfumo_wa_joto=heating | V2 utakuwa=be+FUTURE>must-deduction@past-deduction-with(utakuwa) | V2b ulizimika=stop:kuzimika+PAST | T2 usiku=night .
      clauses: 2=main
      also:
        - S V C , L2 T2 S2 V2 V2b
        - S V C , L2 S2 T2 V2 V2b
      not: utakuwa ulizimika > utakuwa kuzimika / utakuwa uzimike @form-needed(PAST) / kitakuwa ulizimika @noun-class-agrees(mfumo)
    deducing-the-past.5:
      say: X huenda=may@possibility-with(huenda) | S wapanda_milima=mountaineer+PLURAL | V walirudi_nyuma=turn-back+PAST | M kwa_sababu_ya=because-of ugumu=difficult:ugumu wa=of njia=path>terrain .
      also: (S X V M / M , (X S) V / X M S V)
    story.1:
      say: S Mia=mia | V alikuta=find:kukuta | O shada=bouquet la=of maua_ya_urujuani=violet+PLURAL | P kwenye=at mlango=door wa=of studio=studio yake=her , | L2 lakini=but | V2 hakukuwa_na=exist+none | S2@existing-thing-after-verb kijibarua=note .
      clauses: 2=main
    story.2:
      say: S mpenzi_wa_siri=admirer mwenye_haya=timid | V atakuwa=be+FUTURE>must-deduction | Vb amekuachia=leave-behind+for+you , | V2 akakimbia=run-away+and .
      clauses: 2=main
    story.3:
      say: L2 kama=if | V2 ningalifika=arrive+i>come+i | P2 kazini=work-noun+to | T2 kwa_wakati=on-time , | V ningejua=know+i+CONDITIONAL | V3 ni=be | C3 nani=who .
      clauses: 3=O
    story.4:
      say: V walikisia=speculate+they | T siku=day nzima=whole>all , | L2 mpaka=until | S2 Omar=omar | V2 alipoingia_mbio=rush-in | V3 akitafuta=look-for | O3 zawadi=gift | V4 aliyomnunulia=buy+for+RELATIVE | R4 Sara=sara .
      clauses: 3=under-2 4=in-O3
    story.5:
      say: X bila_shaka=must-deduction | V niliyaacha=leave-behind+i | O maua=flower+PLURAL | P hapa=here | V2 nilipokuwa=be+i+while | V2b nikifunga=tie | O2 kamba_ya_kiatu=shoelace !
  questions:
    - Maua yalikuwa ya nani hasa? | Sara. | Mia. | Nina.
    - Inaelekea Omar aliyaweka maua chini kwa nini? | Ili afunge kamba ya kiatu. | Ili apokee simu. | Ili atafute funguo zake.

saying-it-briefly:
  title: Kusema kwa ufupi
  patterns:
    act-after-act:
      name: Kuunganisha matendo kwa ufupi
      shape:
        - baada ya ku+V O , S V
        - akiwa ame+Vb O , S V
      notes: after-with(baada_ya) shared-subject
    accompanying-circumstance:
      name: Kuongeza kinachoendelea wakati huohuo
      shape: S V P , huku aki+V O
      notes: accompanying-with(huku) accompanying-with(-ki-)
      forms:
        - wananung'unika → huku wakinung'unika
        - vimekufa ganzi → vikiwa vimekufa ganzi
  sentences:
    act-after-act.1:
      say: L2 baada_ya=after@after-with(baada_ya) | V2 kupitia_kwa_makini=scrutinize@shared-subject | O2 kila=every ukurasa=page wa=of mkataba=contract , | T hatimaye=finally | S Bi._Novak=ms-novak | V aliusaini=sign+it+PAST .
      also:
        - (L2 V2 O2 , S (T V) / (T S) V L2 V2 O2 / S , L2 V2 O2 , T V)
        - L2 S V2 O2 , (T V)
      not: kupitia_kwa_makini > alipitia_kwa_makini / amepitia_kwa_makini / akipitia_kwa_makini @verb-form-after(baada_ya,INFINITIVE)
    act-after-act.2:
      say: L2 kwa_kuwa=because:kwa_kuwa@reason-with(kwa_kuwa) | V2 nilikulia=grow-up+i+APPLICATIVE | P2 Kanada=canada , | V nimezoea=accustomed+i | O majira=winter marefu=long ya=of baridi=cold-noun>cold [ kali=sharp ] .
      also:
        - V O L2 V2 P2
        - kwa kuwa nilikulia Kanada, nimezoea majira ya baridi marefu.
        - nimezoea majira ya baridi marefu kwa kuwa nilikulia Kanada.
    act-after-act.3:
      say: L2 baada_ya=after@after-with(baada_ya) | V2 kukarabati=renovate@shared-subject | O2 jiko=kitchen , | V hatukubaki=remain+not+we | O na=with>have pesa=money za=of>for [ kununulia=buy ] samani=furniture mpya=new .
      also: V O L2 V2 O2
      not: kukarabati > tulikarabati / tumekarabati / tukikarabati @verb-form-after(baada_ya,INFINITIVE)
    act-after-act.4:
      say: V2 wakiwa=be+they@shared-subject | V2b wamekusanya=collect+PERFECT | O2 sampuli=specimen za_kutosha=enough , | S watafiti=researcher+PLURAL | V walirudi=return+PAST | P [ kwenye=to:kwenye ] maabara=laboratory .
      also: S (V P V2 V2b O2 / , V2 V2b O2 , V P)
      not: wakiwa wamekusanya > kuwa_na wamekusanya @linking-verb-form(wakiwa) / wakiwa kukusanya @form-needed(PERFECT) / akiwa wamekusanya @verb-agrees
    act-after-act.5:
      say: L2 baada_ya=after@after-with(baada_ya) | V2 kutapeliwa=cheat-swindle+PASSIVE@shared-subject | T2 mara_moja=once , | T sasa=now | S Tom=tom | V anajihadhari=wary:kujihadhari | M na=with>of ofa=offer-noun za_bei_nafuu=cheap kuliko_kawaida=unusually .
      also:
        - (L2 V2 T2 , S (T V-M) / (S T) V M L2 V2 T2 / S , L2 V2 T2 , T V M)
        - (L2 S V2 T2 , T V M / L2 V2 T2 , S V T M)
    accompanying-circumstance.1:
      say: S Leo=leo | V alikimbia=run+PAST | P kwenye=on:kwenye>along jukwaa=platform | L2 [ huku=while:huku ] | V2 akishikilia=clutch@accompanying-with(-ki-) | O2 tiketi=ticket [ yake=his ] | M2 kwa=with:kwa>in mkono=hand mmoja=one .
      also: (S V P L2 V2 M2 O2 / L2 V2 (O2 M2) , S V P / S , L2 V2 O2 M2 , V P)
      not: akishikilia > shikilia @accompanying-with(-ki-) / nikishikilia / wakishikilia @verb-agrees
    accompanying-circumstance.2:
      say: V tulisubiri=wait+we+PAST | O basi=bus la_mwisho=last , | L2 [ huku=while:huku ] | S2 vidole=finger+PLURAL [ vyetu=our ] | V2 [ vikiwa=be@accompanying-with(vikiwa) ] | V2b vimekufa_ganzi=numb | M2 kwa=because-of:kwa baridi=cold-noun .
      also: L2 S2 V2 V2b M2 , V O
    accompanying-circumstance.3:
      say: S marafiki=friend+PLURAL wawili=two wazee=elderly | V waliketi=sit-down>sit | P bustanini=garden+in | V2 wakikumbushana=reminisce@accompanying-with(-ki-) | O2 ujana=youth [ wao=their ] .
      also:
        - (V2 O2 , S V P / P , S V V2 O2)
        - marafiki wazee wawili waliketi bustanini wakikumbushana ujana wao.
        - wazee wawili marafiki waliketi bustanini wakikumbushana ujana wao.
        - S , V2 O2 , V P
      not: wakikumbushana > akikumbushana / yakikumbushana @verb-agrees / kumbushana @accompanying-with(-ki-)
    accompanying-circumstance.4:
      say: V siwezi=can+not+i | Vb kumakinika=concentrate | M na=with>on kazi=work-noun [ yangu=my ] | L2 huku=while:huku>with@accompanying-with(huku) | S2 magari=car+PLURAL | V2 yakipiga_honi=honk | P2 nje_ya=outside-of dirisha=window [ langu=my ] .
      also:
        - L2 S2 V2 P2 , V Vb M
        - (V Vb M S2 V2 P2 / S2 V2 P2 , V Vb M) ~L2
    accompanying-circumstance.5:
      say: S abiria=passenger | V walishuka=descend>leave | P kwenye=at treni=train isiyo_na=without:-sio_na>stuffy hewa=stuffy | L2 [ huku=while:huku ] | V2 wakinung'unika=grumble@accompanying-with(-ki-) | M2 kuhusu=about ucheleweshaji=delay mrefu=long .
      also: (L2 V2 M2 , S V P / S , L2 V2 M2 , V P)
      not: wakinung'unika > nung'unika @accompanying-with(-ki-) / zikinung'unika / nikinung'unika @verb-agrees
    story.1:
      say: L2 baada_ya=after | V2 kufunga=close | O2 mgahawa=restaurant | T2 usiku=night , | S Tom=tom | V alisikia=hear+PAST | O kitu=thing>something | V3 kikichakacha=rustle | P3 kati_ya=between>among masanduku=box+PLURAL .
    story.2:
      say: V alinyata=creep+he | P kuelekea=toward kwenye=at kelele=noise hizo=that:hiyo , | S2 moyo=heart | V2 ukimdunda=pound-beat | L3 na=and | S3 kikaango=frying-pan | P3 mkononi=hand+in .
      clauses: 3=beside-2
    story.3:
      say: M badala_ya=instead-of mwizi=thief , | V alimkuta=find:kukuta+he | O mtoto_wa_paka=kitten wa_mtaani=stray | V2 akiguguna=gnaw | O2 kipande=piece cha=of mkate=bread .
    story.4:
      say: L2 baada_ya=after | V2 kula=eat | O2 samaki=fish bora=good:bora wa=of Tom=tom , | S mgeni=guest huyo=that:hiyo mdogo=small | V alisinzia=fall-asleep | P ndani_ya=in:ndani_ya kofia=hat ya=of Tom=tom>his .
    story.5:
      say: T sasa=now | S mpenda_vinono=gourmet huyo=that:hiyo mdogo=tiny | V hula=dine+HABITUAL | P hapo=there:hapo | Tb kila=every jioni=evening , | L2 wala=nor>and | V2 hajawahi=ever+not>never | V2b kulipa=pay | O2 bili=bill .
      clauses: 2=main
  questions:
    - Nani alikuwa akipiga kelele hizo? | Mtoto wa paka. | Mwizi. | Kalunguyeye.
    - Mgeni alisinzia wapi? | Ndani ya kofia ya Tom. | Ndani ya sanduku. | Ndani ya kikaango.

reports:
  title: Ripoti
  patterns:
    naming-an-action:
      name: Kutaja tendo kama kitu
      shape: u-…-aji wa … V O
      notes: action-as-noun-with(u-) modifier-linker(wa)
      forms:
        - kubomoa → ubomoaji
        - kukagua → ukaguzi
        - kushirikiana → ushirikiano
    formal-links:
      name: Kuunganisha mawazo kwa lugha rasmi
      shape:
        - kutokana na M , S V O
        - kwa mujibu wa M , S V O
      notes: formal-link-with(kutokana_na) formal-link-with(kwa_mujibu_wa) manner-first
  sentences:
    naming-an-action.1:
      say: S ukarabati=restoration@action-as-noun-with(u-) wa=of daraja=bridge la_zamani=old | V utachukua=take-time+FUTURE | T@duration-after-verb angalau=at-least miaka=year+PLURAL miwili=two .
      also:
        - ukarabati wa daraja la zamani utachukua miaka miwili angalau.
        - ukarabati wa daraja la zamani utachukua miaka angalau miwili.
        - ukarabati wa daraja la zamani angalau utachukua miaka miwili.
      not: ukarabati wa > ukarabati la / ukarabati cha @noun-class-agrees(ukarabati) / karabati wa @action-as-noun-with(u-)
    naming-an-action.2:
      say: S ubomoaji=demolition@action-as-noun-with(u-…-aji) wa=of ukumbi_wa_maigizo=theater | V ulizua=provoke+PAST | O wimbi=wave la=of malalamiko=complaint+PLURAL kutoka_kwa=from wakazi=resident+PLURAL wa_eneo=local [ hilo=that:hiyo ] .
      not: ubomoaji > bomoa / alibomoa / mbomoaji @action-as-noun-with(u-…-aji)
    naming-an-action.3:
      say: S ukaguzi=inspection@action-as-noun-with(u-) wa_mara_kwa_mara=regular wa=of vifaa=equipment | V hupunguza=reduce+HABITUAL | M kwa_kiasi_kikubwa=substantially | O uwezekano=likelihood wa=of ajali=accident .
      also:
        - (S V O M / (S M) V O)
        - ukaguzi wa vifaa wa mara kwa mara hupunguza kwa kiasi kikubwa uwezekano wa ajali.
        - ukaguzi wa vifaa wa mara kwa mara hupunguza uwezekano wa ajali kwa kiasi kikubwa.
    naming-an-action.4:
      say: S ushirikiano=collaboration@action-as-noun-with(u-) wetu=our na=with chuo_kikuu=university | V ulisababisha=lead-to+PAST | O ugunduzi=discovery wa=of spishi=species mpya=new .
      not: ugunduzi wa > gundua wa @action-as-noun-with(u-) / ugunduzi ya / ugunduzi za @noun-class-agrees(ugunduzi)
    naming-an-action.5:
      say: S usitishaji=suspension@action-as-noun-with(u-…-aji) wa=of huduma=service-transport ya=of kivuko=ferry | V umeviacha=leave-in-state+PERFECT | O vijiji=village+PLURAL kadhaa=several>a-few | C [ vikiwa=be ] vimetengwa=isolated kabisa=completely .
    formal-links.1:
      say: M kwa_kuzingatia=in-view-of@formal-link-with(kwa_kuzingatia) uharibifu=damage wa_kimuundo=structural , | S maktaba=library | V itabaki=remain+FUTURE | C imefungwa=closed | T kwa_muda_usiojulikana=indefinitely .
      also: (S V C T M / S , M , V C T)
    formal-links.2:
      say: V ninakuandikia=write+i | M kuhusiana=with-regard-to@formal-link-with(kuhusiana_na) na=with-regard-to+PART ankara=invoice | V2 uliyoituma=send+you+RELATIVE | T2 wiki=week iliyopita=last-previous .
      clauses: 2=in-M
      also: M V2 T2 , V
      not: kuhusiana na > kuhusiana ya / kuhusiana kwa @fixed-pair(kuhusiana,na) / na kuhusiana @word-before-word(kuhusiana,na)
    formal-links.3:
      say: M kutokana=owing-to@formal-link-with(kutokana_na) na=owing-to+PART hitilafu=malfunction ya_kiufundi=technical , | V tumelazimika=must:kulazimika+we | Vb kuahirisha=postpone | O miadi=appointment yako=your .
      also: V Vb O M
      not: kutokana na > kutokana ya / kutokana wa @fixed-pair(kutokana,na) / kutokana @word-needed(na)
    formal-links.4:
      say: M kwa_mujibu=in-accordance-with@formal-link-with(kwa_mujibu_wa) wa=of kanuni=rule mpya=new , | S waombaji=applicant+PLURAL wote=all | X lazima=must | V wakidhi=meet-satisfy+SUBJUNCTIVE | O vigezo=criterion+PLURAL vilevile=same .
      also: (M , X S V O / (S X) V O M / S , M , X V O)
      not: kwa_mujibu wa > kwa_mujibu za / kwa_mujibu cha @fixed-pair(kwa_mujibu,wa) / kwa_mujibu @word-needed(wa)
    formal-links.5:
      say: M kwa_upande_wa=in-terms-of@formal-link-with(kwa_upande_wa) gharama=cost-noun , | S tofauti=difference kati_ya=between machaguo=option+PLURAL [ hayo=that:hiyo ] mawili=two | V ni=be | C ndogo_mno=negligible .
      also:
        - S (M V-C)
        - kwa upande wa gharama, tofauti kati ya machaguo mawili hayo ni ndogo mno.
        - kwa upande wa gharama, tofauti kati ya hayo machaguo mawili ni ndogo mno.
        - tofauti kati ya machaguo mawili hayo ni ndogo mno kwa upande wa gharama.
        - tofauti kati ya hayo machaguo mawili ni ndogo mno kwa upande wa gharama.
    story.1:
      say: S ripoti=report ya=of Nina=nina | V ilionyesha=show+PAST | L2 kwamba=that-clause | S2 uondoaji=removal wa=of uoto=vegetation wa_asili=wild:-a_asili | V2 unawadhuru=harm-verb>detrimental | O2 nyuki=bee wa=of mji=town huo=that:hiyo .
      clauses: 2=O
    story.2:
      say: M kwa_kuzingatia=in-view-of matokeo=result haya=this , | V ninapendekeza=recommend+i | O uanzishwaji=create:uanzishwaji wa=of uwanda=meadow | L2 ambamo=where-link:ambamo>where | S2 maua_ya_porini=wildflower+PLURAL | V2 yanaweza=can | V2b kustawi=flourish .
      clauses: 2=in-O
    story.3:
      say: M kutokana_na=owing-to vikwazo=constraint+PLURAL vya_kifedha=financial , | S mji=town | V uliweza=can+PAST | X tu=only | Vb kutoa=offer | O tuzo=prize | R kwa=for:kwa bustani=garden yenye=with:-enye nyuki=bee wengi=many zaidi=most:zaidi .
    story.4:
      say: T baada_ya=after ukaguzi=inspection makini=methodical:makini wa=of bustani=garden arobaini=forty , | S majaji=judge-contest+PLURAL | V walitangaza=announce+PAST | O uamuzi=decision wao=their .
    story.5:
      say: S mshindi=winner | V alikuwa=be+PAST | C Omar=omar , | L2 ambaye=RELATIVE | V2 alikuwa=be+PAST | V2b amesahau=forget | X2 tu=simply | V2c kukata=cut | O2 nyasi=grass zake=his | T2 tangu=since Aprili=april .
      clauses: 2=in-C
  questions:
    - Kwa nini mji haukuanzisha uwanda wa maua? | Haukuwa na pesa za kutosha. | Haukuwa na ardhi ya kutosha. | Uliitilia shaka ripoti.
    - Kwa nini Omar alishinda? | Alikuwa hajakata nyasi zake. | Alikuwa amepanda mawaridi. | Alikuwa amenunua nyuki.

careful-claims:
  title: Kauli za tahadhari
  patterns:
    tendencies-and-appearances:
      name: Kueleza mielekeo na jinsi mambo yanavyoonekana
      shape:
        - S huelekea ku+Vb O
        - S anaonekana ku+Vb O
      notes: tendency-with(huelekea) seeming-with(kuonekana) one-verb-changes
    partial-denial:
      name: Kukanusha sehemu tu ya wazo
      shape:
        - si lazima S V+e
        - si kwamba S V
        - si kila S V
      notes: partial-denial-with(si_lazima) partial-denial-with(si_kwamba) partial-denial-with(si_kila)
  sentences:
    tendencies-and-appearances.1:
      say: S watu=people wenye=with:-enye kazi=job za_kukaa=sedentary | V huelekea=tend+HABITUAL@tendency-with(huelekea) | Vb kusumbuliwa=suffer | E na=by:na maumivu=pain ya=of mgongo=back-body na=and uchovu=fatigue .
      also: watu wenye kazi za kukaa huelekea kusumbuliwa na uchovu na maumivu ya mgongo.
      not: huelekea kusumbuliwa > wahuelekea kusumbuliwa @word-never-changes(huelekea) / huelekea sumbuliwa @verb-form-after(huelekea,INFINITIVE) / kusumbuliwa huelekea @second-verb-follows
    tendencies-and-appearances.2:
      say: S dawa=medicine mpya=new | V inaonekana=seem@seeming-with(kuonekana) | Vb kutuliza=alleviate | O maumivu=pain | L2 bila=without | V2 [ kusababisha=cause ] | O2 madhara=side-effect makubwa=big>serious .
      also: L2 V2 O2 , S V Vb O
      not: inaonekana > inaona @word-for-this-sense(kuonekana,kuona) / anaonekana / linaonekana @noun-class-agrees(dawa)
    tendencies-and-appearances.3:
      say: S [ mimi=i ] | V huelekea=tend+HABITUAL@tendency-with(huelekea) | Vb kuamini=trust | O hisia=intuition zangu=my | V2 ninapolazimika=must:kulazimika+i+when-link | V2b kuamua=decide | M2 haraka=quickly .
      also: (V2 V2b M2 , S V Vb O / S V2 V2b M2 V Vb O)
    tendencies-and-appearances.4:
      say: S mchoro=painting huu=this | V unaonekana=seem@seeming-with(kuonekana) | Vb kusawiri=portray | O familia=family ya=of wakulima=peasant+PLURAL | V2 ikirudi=return | P2 kutoka=from mashambani=field+PLURAL .
      also: huu mchoro unaonekana kusawiri familia ya wakulima ikirudi kutoka mashambani.
      not: unaonekana > unatazama @word-for-this-sense(kuonekana,kutazama) / anaonekana / kinaonekana @noun-class-agrees(mchoro)
    tendencies-and-appearances.5:
      say: S wanafunzi=student+PLURAL | V huelekea=tend+HABITUAL>likely@tendency-with(huelekea) | M zaidi=more | Vb kuzama_mawazoni=daydream | S2 masomo=lesson+PLURAL | V2 yanapokuwa=be+when-link | C2 marefu=long na=and ya_kuchosha=monotonous .
      also:
        - (S V Vb M S2 V2 C2 / S2 V2 C2 , S V (M Vb))
        - wanafunzi huelekea zaidi kuzama mawazoni masomo yanapokuwa ya kuchosha na marefu.
        - S , S2 V2 C2 , V (M Vb)
        - masomo yanapokuwa ya kuchosha na marefu, wanafunzi huelekea zaidi kuzama mawazoni.
    partial-denial.1:
      say: X si=be+not lazima=necessarily@partial-denial-with(si_lazima) | S nyenzo=material ghali=expensive | V ziwe=be+SUBJUNCTIVE | C imara=durable [ zaidi=more ] | M kuliko=than [ zile=that ] za_bei_nafuu=cheap .
      also: S X V C M
      not: ziwe > ziko @verb-form-after(si_lazima,SUBJUNCTIVE) / wawe / viwe @noun-class-agrees(nyenzo)
    partial-denial.2:
      say: V si=be+not@partial-denial-with(si_kwamba) | L2 kwamba=that-clause | V2 nina=have+i>be+i | O2 dhana_mbaya=cynical ; | V3 ninahitaji=need+i | X3 tu=simply | O3 ushahidi=evidence wa_kuaminika=credible .
      clauses: 2=C 3=main
      also: V L2 V2 O2 ; V3 O3 X3
      not: si kwamba > hapana kwamba / si ambayo / si ili @partial-denial-with(si_kwamba)
    partial-denial.3:
      say: X@negation-before-denied si=not@partial-denial-with(si_kila) | S kila=every>everything jambo=thing:jambo>everything | L2 ambalo=RELATIVE | S2 kampuni=company | V2 inaweza=can | V2b kulifanya=do | M2 kisheria=legally | V ni=be | C la_kimaadili=ethical .
      clauses: 2=in-S
      also: X S L2 ((S2 M2) V2 V2b / S2 V2 M2 V2b) V C
      not: si kila jambo > hapana kila jambo @negation-with(si) / si jambo kila @word-before-noun(kila) / kila si jambo @word-before-word(si,kila)
    partial-denial.4:
      say: V hatujashawishika=convinced+not+we | M kikamilifu=entirely:kikamilifu@partial-denial-with(kikamilifu) | L2 [ kwamba=that-clause ] | S2 faida=advantage | V2 zinazidi=outweigh | O2 hasara=drawback .
      clauses: 2=O
    partial-denial.5:
      say: X@negation-before-denied si=not@partial-denial-with(si_kila_mara) | T kila_mara=always:kila_mara | S wataalamu=expert+PLURAL wenye_maarifa=knowledgeable zaidi=most:zaidi | V huwa=be+HABITUAL | C walimu=teacher+PLURAL bora=good:bora .
      also:
        - (S X T V C / S V X C T)
        - S X (C T) ~V
        - S V X T C
    story.1:
      say: V2 akiwa=be>feel | C2 mwenye_wasiwasi=apprehensive , | S Leo=leo | V alimwomba=ask-request+PAST | R Sara=sara | O maoni=opinion yake=her ya_wazi=candid kuhusu=about sura=chapter ya_kwanza=first ya=of riwaya=novel yake=his .
    story.2:
      say: V si=be+not | L2 kwamba=that-clause | S2 sura=chapter | V2 ni=be | C2 mbaya=bad , | L3 ila=but:ila | S3 mhusika=heroine wako=your mkuu=heroine+PART | V3 huelekea=tend | V3b kuwa_na=have>be | O3 kejeli=sarcasm>sarcastic mno=terribly .
      clauses: 2=C 3=main
    story.3:
      say: X si=be+not lazima=necessarily | S hiyo=that:hiyo | V iwe=be | C kasoro=flaw , | L2 kwa_kuwa=because:kwa_kuwa | X2 pia=also | V2 huokoa=save+HABITUAL | O2 maisha=life | T2 kila=every siku=day .
    story.4:
      say: S Sara=sara | V aliendelea=continue+PAST | Vb kusoma=read , | V2 akagundua=discover+and | L3 kwamba=that-clause | S3 mhusika_mkuu=heroine | V3 ana=have | O3 mume=husband msahaulifu=forgetful mwenye=with:-enye gitaa=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X nikifikiri_tena=on-reflection:nikifikiri_tena , | V anaonekana=seem+she | Vb kuwa=be | C mwanamke=woman mwenye_utambuzi=perceptive mkubwa=big>very na=and subira=patience isiyo_na_kifani=immense:-sio_na_kifani .
  questions:
    - Mwanzoni Sara anakosoa nini? | Kejeli za mhusika mkuu. | Hadithi kwenda polepole. | Maelezo marefu.
    - Kwa nini Sara anabadili mawazo? | Anajitambua katika mhusika. | Leo anaiandika sura upya. | Omar anakisifu kitabu.

negotiating:
  title: Majadiliano
  patterns:
    setting-terms:
      name: Kuweka masharti ya makubaliano
      shape:
        - S V O kwa sharti kwamba S V+e
        - S V O ilimradi S V+e
      notes: provided-with(kwa_sharti_kwamba) provided-with(ilimradi) demand-takes-form(SUBJUNCTIVE)
    taking-precautions:
      name: Kuchukua tahadhari
      shape:
        - S V O endapo S ata+V
        - S V O , S asije aka+Vb
        - S V O ; la sivyo , S ata+V
      notes: in-case-with(endapo) in-case-with(asije) otherwise-with(la_sivyo)
  sentences:
    setting-terms.1:
      say: V tutasaini=sign+we+FUTURE | O mkataba=contract | L2 kwa_sharti=on-condition-that@provided-with(kwa_sharti_kwamba) [ kwamba=that-clause ] | V2 utengeneze=repair+you+SUBJUNCTIVE | O2 mabomba=plumbing .
      also: L2 V2 O2 , V O
      not: utengeneze > kutengeneza / utengeneza / tengeneza @demand-takes-form(SUBJUNCTIVE)
    setting-terms.2:
      say: V nitabadilishana=swap+i+FUTURE | O zamu=shift | M nawe=with+you , | L2 ilimradi=provided-that@provided-with(ilimradi) | V2 umwambie=tell+you+SUBJUNCTIVE | R2 meneja=manager | T2 mapema=early>beforehand .
      also: (V (O M) , L2 V2 (R2 T2) / L2 V2 (R2 T2) , V (O M))
      not: umwambie > kumwambia / umwambia / ambia @verb-form-after(ilimradi,SUBJUNCTIVE)
    setting-terms.3:
      say: S wageni=visitor+PLURAL | V wanaruhusiwa=may-allowed | Vb kuingia=enter | P [ katika=in ] maabara=laboratory | L2 kwa_sharti=on-condition-that@provided-with(kwa_sharti_kwamba) [ kwamba=that-clause ] | V2 watii=comply+they+SUBJUNCTIVE | O2 kanuni=rule za=of usalama=safety .
      also: L2 V2 O2 , S V Vb P
    setting-terms.4:
      say: V aliurithisha=bequeath+she+PAST | R mji=town | O nyumba=house yake=her | L2 kwa_sharti=on-condition-that@provided-with(kwa_sharti_kwamba) [ kwamba=that-clause ] | V2 iwe=become+it+SUBJUNCTIVE | C2 maktaba=library .
      also: (L2 V2 C2 , V R O / (V O) R L2 V2 C2)
    setting-terms.5:
      say: S benki=bank | V itaufadhili=finance-verb+FUTURE | O mradi=project , | L2 ilimradi=provided-that@provided-with(ilimradi) | S2 mhandisi=engineer mzoefu=experienced | V2 ausimamie=oversee+it+SUBJUNCTIVE .
      also: L2 S2 V2 , S V O
      not: ausimamie > kuusimamia / ausimamia @verb-form-after(ilimradi,SUBJUNCTIVE) / wausimamie @verb-agrees
    taking-precautions.1:
      say: V hifadhi=keep+IMPERATIVE | O nakala=copy ya=of mkataba=agreement , | S2 mkandarasi=contractor | V2 asije=come+not>in-case@in-case-with(asije) | V2b akabadili_nia=change-mind .
      also: (V O , V2 S2 V2b / S2 V2 V2b , V O)
    taking-precautions.2:
      say: X [ ni=be ] lazima=must | V tuthibitishe=confirm+we+SUBJUNCTIVE | O nafasi=booking [ yetu=our ] | T leo=today ; | L2 la_sivyo=otherwise@otherwise-with(la_sivyo) , | V2 tutapoteza=forfeit+we+FUTURE | O2 amana=deposit [ yetu=our ] .
      clauses: 2=main
      also: ((T X) V O / X V T O) ; L2 , V2 O2
      not: la_sivyo tutapoteza > nyingine , tutapoteza / bila , tutapoteza @otherwise-with(la_sivyo) / la_sivyo , tulipoteza @tense-matches-time
    taking-precautions.3:
      say: V nimeleta=bring+i+PERFECT | O sampuli=sample chache=a-few | L2 endapo=in-case@in-case-with(endapo) | S2 wateja=client+PLURAL | V2 watataka=want+FUTURE | V2b kulinganisha=compare | O2 rangi=color .
      also: L2 S2 V2 V2b O2 , V O
      not: endapo > katika_kesi / ili / licha_ya @in-case-with(endapo)
    taking-precautions.4:
      say: X [ ni=be ] lazima=must | V upatane_bei=haggle+you+SUBJUNCTIVE | P katika=in>at soko=market hili=this ; | L2 la_sivyo=otherwise@otherwise-with(la_sivyo) , | V2 utalipa=pay+you+FUTURE | M2 maradufu=twice:maradufu .
      clauses: 2=main
      also:
        - P X V ; L2 , V2 M2
        - ni lazima upatane bei katika hili soko; la sivyo, utalipa maradufu.
        - katika hili soko ni lazima upatane bei; la sivyo, utalipa maradufu.
      not: la_sivyo utalipa > nyingine , utalipa @otherwise-with(la_sivyo) / la_sivyo , ulilipa @tense-matches-time / la_sivyo , kulipa @verb-agrees
    taking-precautions.5:
      say: X [ tafadhali=please ] | V elezeni=explain+IMPERATIVE+PLURAL>formulate | O mahitaji=requirement+PLURAL yenu=your:-enu | M waziwazi=clearly ; | L2 la_sivyo=otherwise@otherwise-with(la_sivyo) , | V2 kutakuwa_na=exist+FUTURE | S2@existing-thing-after-verb kutoelewana=misunderstanding | T2 tangu=since>from mwanzo=outset .
      clauses: 2=main
      also: (X V (O M) / V (O M) , X) ; L2 , (T2 V2-S2)
    story.1:
      say: S Mia=mia | V alitaka=want+PAST | Vb kukodi=rent-verb | O karakana=workshop tupu=empty ya=of Bwana_Silva=mr-silva , | L2 lakini=but | V2 alihofia=fear-verb | L3 kwamba=that-clause | S3 bei=price | V3 ingekuwa=be | C3 ghali_mno=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V aliandaa=prepare+she | O hotuba=speech ya_kina=elaborate | L2 endapo=in-case | V2 angelazimika=must:kulazimika+she | V2b kupatana_bei=haggle | M2 naye=with+he .
    story.3:
      say: V unaweza=can+you>may-allowed+you | Vb kuitumia=use+it | M bure=for-free , | L2 kwa_sharti=on-condition-that kwamba=that-clause | V2 unywe=drink+you | O2 chai=tea | M2 nami=with+i | T2 kila=every Jumapili=sunday .
    story.4:
      say: X lazima=must | V uniruhusu=let+you+i | Vb nilete=bring | O keki=cake ; | L2 la_sivyo=otherwise , | V2 siwezi=can+not+i | V2b kukubali=accept | O2 ofa=offer-noun yako=your .
      clauses: 2=main
    story.5:
      say: S chai=tea yao=their ya=of Jumapili=sunday | V ikawa=become | C miadi=appointment pekee=only-adj | L2 ambayo=RELATIVE | S2 Mia=mia | V2 hakuwahi=ever+not>never | V2b kuichelewa=late .
      clauses: 2=in-C
  questions:
    - Bwana Silva anataka nini kama malipo? | Mtu wa kukaa naye Jumapili. | Msaada bustanini. | Kodi ndogo.
    - Mia anasisitiza kufanya nini? | Kuleta keki. | Kupaka kuta rangi. | Kusaini mkataba.

drama:
  title: Visa na mikasa
  patterns:
    instant-succession:
      name: Tukio moja mara baada ya jingine
      shape:
        - mara tu S alipo+V , S V
        - ile ku+V tu , S aka+V
      notes: as-soon-as-with(mara_tu) as-soon-as-with(ile_…_tu)
    not-until-then:
      name: Kusisitiza kwamba jambo limechelewa kutokea
      shape:
        - ni baada tu ya ku+V ndipo S alipo+V
        - S ha+V mpaka S V+e
      notes: only-after-with(ndipo) until-with(mpaka)
  sentences:
    instant-succession.1:
      say: L2 mara_tu=no-sooner@as-soon-as-with(mara_tu) | V2 tulipopanda=climb+we+when-link | O2 mtumbwi=canoe , | V ulianza=begin+it+PAST | Vb kuzama=sink-verb .
      also: (O2 V Vb L2 V2 / V Vb L2 V2 O2)
      not: tulipopanda > tupande / kupanda @fixed-pair(mara_tu,-po-) / tutakapopanda @tense-matches-time
    instant-succession.2:
      say: L2 mara_tu=no-sooner@as-soon-as-with(mara_tu) | S2 dhoruba=storm | V2 ilipofika=reach+when-link | P2 mjini=town , | S taa=light-lamp | V zilianza=begin+PAST | Vb kuwaka_na_kuzima=flicker .
      also: (S V Vb L2 S2 V2 P2 / L2 V2 S2 P2 , S V Vb)
      not: ilipofika > kufika / ifike @fixed-pair(mara_tu,-po-) / itakapofika @tense-matches-time
    instant-succession.3:
      say: L2 ile=that>hardly@as-soon-as-with(ile_…_tu) | V2 kufungua=open | X2 tu=only>hardly | O2 lango=gate , | S bata_bukini=goose mkali=ferocious | V akanishambulia=attack+i .
      also:
        - L2 V2 O2 X2 , S V
        - V2 (X2 O2) , S V ~L2
    instant-succession.4:
      say: L2 mara_tu=no-sooner@as-soon-as-with(mara_tu) | V2 waliponunua=buy+they+when-link | O2 hisa=share-stock , | S bei=price | V iliporomoka=plummet+PAST .
      also: S V L2 V2 O2
      not: waliponunua > walionunua / wanunue @fixed-pair(mara_tu,-po-) / watakaponunua @tense-matches-time
    instant-succession.5:
      say: L2 ile=that>barely@as-soon-as-with(ile_…_tu) | S2 Tom=tom | V2 kuweka=put | X2 tu=only>barely | O2 samaki=fish | P2 mezani=table+on , | S paka=cat | V akamrukia=pounce+it .
      also:
        - (L2 S2) V2 (X2 O2 P2 / O2 (X2 P2)) , S V
        - S2 V2 (X2 O2-P2) , S V ~L2
    not-until-then.1:
      say: L2 [ ni=be ] baada=after [ tu=only ] ya=after+PART | V2 kulipa=pay | L@correlative-opens-main(ndipo) ndipo=then:ndipo@only-after-with(ndipo) | V nilipotambua=realize+i | L3 [ jinsi=how:jinsi ] | V3 nilivyokuwa=be+i+PAST | C3 mjinga=naive .
      clauses: 3=O
      also: ni baada ya kulipa tu ndipo nilipotambua jinsi nilivyokuwa mjinga.
      not: ndipo > ndiye / ndicho / ndilo @only-after-with(ndipo)
    not-until-then.2:
      say: V hatukuliona=see+not+we | O umbo=silhouette la=of kasri=castle | L2 mpaka=until@until-with(mpaka) | S2 ukungu=fog | V2 ulipotoweka=clear-disperse+when-link .
      also: (V O L2 V2 S2 / L2 (S2 V2) , V O)
      not: ulipotoweka > utakapotoweka @tense-matches-time / lilipotoweka / alipotoweka @noun-class-agrees(ukungu)
    not-until-then.3:
      say: T [ ni=be ] baada=after [ tu=only ] ya=after+PART uchunguzi=investigation mrefu=long | L ndipo=then:ndipo@only-after-with(ndipo) | S mkurugenzi=director | V alipokiri=admit+PAST | Vb kupokea=receive>take | O rushwa=bribe .
      also:
        - ni baada ya uchunguzi mrefu tu ndipo mkurugenzi alipokiri kupokea rushwa.
        - (T L V S Vb O / S , T L V Vb O)
      not: ndipo > ndiye / ndicho / ndizo @only-after-with(ndipo)
    not-until-then.4:
      say: S mbegu=seed hizi=this | V hazitaota=sprout+not+FUTURE | L2 mpaka=until@until-with(mpaka) | S2 udongo=soil | V2 upate=get+SUBJUNCTIVE>be | O2 joto=warm la_kutosha=enough .
      also:
        - L2 S2 V2 O2 , S V
        - hizi mbegu hazitaota mpaka udongo upate joto la kutosha.
        - mpaka udongo upate joto la kutosha, hizi mbegu hazitaota.
    not-until-then.5:
      say: L2 [ ni=be ] pale=at-that-time:pale>when-link [ tu=only ] | V2 mtakapofika=reach+you-plural+when-link | P2 kileleni=summit | L@correlative-opens-main(ndipo) ndipo=then:ndipo@only-after-with(ndipo) | V mtakapoona=see+you-plural+FUTURE | O mandhari=panorama yote=all>whole .
      also:
        - ni pale mtakapofika kileleni tu ndipo mtakapoona mandhari yote.
        - ni mtakapofika kileleni tu ndipo mtakapoona mandhari yote.
    story.1:
      say: L2 mara_tu=no-sooner | S2 Leo=leo | V2 alipofika=reach+when-link | P2 darajani=bridge , | V aliona=see+he | O mkono=hand mdogo=small | P mtoni=river+in .
    story.2:
      say: M bila_kufikiri=instinctively , | V alijitosa=plunge+he | P katika=in>into maji=water ya_baridi_kali=icy , | V2 akapambana=fight+and | M2 vikali=fiercely | M2b na=with>against mkondo=current-water .
      clauses: 2=main
    story.3:
      say: L2 ni=be baada=after tu=only ya=after+PART | V2 kuogelea=swim | P2 kurudi=back | L@correlative-opens-main(ndipo) ndipo=then:ndipo | V alipogundua=notice+he | L3 kwamba=that-clause | V3 ameokoa=rescue+he | O3 mwanasesere=doll mkubwa=large .
      clauses: 3=O
    story.4:
      say: S hali=situation hiyo=that:hiyo | V ilionekana=seem+PAST | C ya_kuchekesha=ludicrous | L2 mpaka=until | S2 binti=daughter mdogo=small wa=of Sara=sara | V2 alipomkimbilia=run+toward+he | M2 akilia=cry>tear .
    story.5:
      say: V amekuwa=be+she | Vb akimtafuta=search | O mwanasesere=doll huyo=that:hiyo | T siku=day nzima=whole>all , | L2 kwa_hiyo=so | T2 sasa=now | S2 wewe=you | V2 ni=be | C2 shujaa=hero-brave>hero wake=her .
      clauses: 2=main
  questions:
    - Leo alitoa nini mtoni? | Mwanasesere. | Mtoto. | Mbwa.
    - Nani alifurahishwa zaidi na uokoaji huo? | Binti wa Sara. | Dada mdogo wa Tom. | Bosi wa Mia.

likeness:
  title: Mfanano
  patterns:
    imagined-likeness:
      name: Kufananisha na jambo la kuwazia
      shape: S V kana kwamba S V
      notes: as-if-with(kana_kwamba) clause-after-main
    drawing-a-parallel:
      name: Kuonyesha usambamba
      shape: kama vile S anavyo+V , ndivyo S anavyo+V
      notes: just-as-with(kama_vile) fixed-pair(kama_vile,-vyo-) correlative-opens-main(ndivyo)
  sentences:
    imagined-likeness.1:
      say: V anaongea=talk+he | M na=with>to wenzake=colleague:mwenzi+his | L2 kana=as-if@as-if-with(kana_kwamba) kwamba=as-if+PART | V2 wako=be+they | P2 chini=under>subordinate yake=his .
      not: kana kwamba > kwamba kana / kana ikiwa / kana ambao @fixed-expression(kana_kwamba)
    imagined-likeness.2:
      say: V alitabasamu=smile+she+PAST | M kwa_majivuno=smugly , | L2 kana=as-if@as-if-with(kana_kwamba) kwamba=as-if+PART | V2 alilijua=know+she+PAST | O2 jibu=answer-noun | T2 tangu=since>from mwanzo=beginning .
      also: ((V M) , L2 (T2 V2-O2) / L2 V2 O2 T2 , V M)
    imagined-likeness.3:
      say: M kwa_nini=why | V unanitazama=look+you+i | L2 kana=as-if@as-if-with(kana_kwamba) kwamba=as-if+PART | V2 nimesema=say+i+PERFECT | O2 jambo=thing:jambo>something la_kuudhi=insensitive ?
      also: V L2 V2 O2 M
      not: kana kwamba nimesema > kwamba kana nimesema / kana ikiwa nimesema @fixed-expression(kana_kwamba) / kana kwamba kusema @verb-agrees
    imagined-likeness.4:
      say: S mashine_ya_kufulia=washing-machine ya_zamani=old | V inanguruma=rumble | L2 kana=as-if@as-if-with(kana_kwamba) kwamba=as-if+PART | S2 treni=train | V2 inapita=pass | P2 jikoni=kitchen+through .
      also:
        - S V L2 P2 (S2 V2)
        - L2 S2 V2 P2 , S V
    imagined-likeness.5:
      say: V tunatumia=use+we | O maji=water | L2 kana=as-if@as-if-with(kana_kwamba) kwamba=as-if+PART | S2 rasilimali=resource za=of sayari=planet yetu=our | V2 hazina=have+not>be | O2 kikomo=end:kikomo>limitless .
      also: L2 S2 V2 O2 , V O
      not: kana kwamba > kwamba @word-needed(kana) / kwamba kana / kana ili @fixed-expression(kana_kwamba)
    drawing-a-parallel.1:
      say: L2 kama=just-as@just-as-with(kama_vile) [ vile=just-as+PART ] | S2 mkimbiaji=runner | V2 anavyohitaji=need | O2 pumzi=stamina , | L@correlative-opens-main(ndivyo) ndivyo=thus | S mwandishi=writer | V anavyohitaji=need | O subira=patience .
      also: L2 S2 V2 O2 , S L V O
      not: ndivyo > ndiye / ndicho / ndizo @fixed-pair(kama_vile,ndivyo)
    drawing-a-parallel.2:
      say: L2 kama=just-as@just-as-with(kama_vile) [ vile=just-as+PART ] | S2 wimbo=song | V2 unavyoweza=can | V2b kuamsha=evoke | O2 kumbukumbu=memory-recollection , | L@correlative-opens-main(ndivyo) ndivyo=thus | S harufu=smell-noun iliyozoeleka=familiar | V inavyoweza=can | X [ pia=also ] .
      also:
        - L2 S2 V2 V2b O2 , L ((S X) V / V (X S))
        - L2 S2 V2 V2b O2 , (S X) L V
    drawing-a-parallel.3:
      say: L2 kama=just-as@just-as-with(kama_vile) [ vile=just-as+PART ] | S2 vimelea=parasite+PLURAL | V2 vinavyodhoofisha=weaken | O2 mti=tree , | L@correlative-opens-main(ndivyo) ndivyo=thus | S udanganyifu=deceit | V unavyodhoofisha=weaken | O urafiki=friendship .
      also: L2 S2 V2 O2 , S L V O
      not: unavyodhoofisha > unaodhoofisha / kudhoofisha @fixed-pair(ndivyo,-vyo-) / anavyodhoofisha @noun-class-agrees(udanganyifu)
    drawing-a-parallel.4:
      say: L2 kama=just-as@just-as-with(kama_vile) [ vile=just-as+PART ] | V2 nilivyojifunza=learn+i+PAST | P2 kutoka_kwa=from mtangulizi=predecessor wangu=my , | L@correlative-opens-main(ndivyo) ndivyo=thus | S [ nawe=you+also ] | V utakavyojifunza=learn+you+FUTURE | P [ kutoka=from ] kwangu=i .
      also: L2 V2 P2 , (S L V P / L V S P)
    drawing-a-parallel.5:
      say: S watoto=child+PLURAL | V huwategemea=rely+HABITUAL | O wazazi=parent+PLURAL [ wao=their ] | M kwa=for:kwa faraja=reassurance , | L2 kama=just-as@just-as-with(kama_vile) [ vile=just-as+PART ] | S2 mimea=plant+PLURAL | V2 inavyotegemea=rely | O2 mwanga=light .
      also: L2 S2 V2 O2 , S V O M
      not: inavyotegemea > tegemea @fixed-pair(kama_vile,-vyo-) / wanavyotegemea / zinavyotegemea @noun-class-agrees(mimea)
    story.1:
      say: S mwanagenzi=apprentice mpya=new wa=of Tom=tom | V aliukodolea_macho=stare+PAST | O mchuzi=sauce wake=her ulioungua=burn-intransitive>burn | L2 kana_kwamba=as-if | S2 dunia=world | V2 imeisha=end-verb .
    story.2:
      say: L2 kama_vile=just-as | S2 mtoto=child | V2 anavyojifunza=learn | V2b kutembea=walk | M2 kwa=by:kwa kuanguka=fall , | L@correlative-opens-main(ndivyo) ndivyo=thus | S mpishi=cook-noun | V anavyojifunza=learn | M kupitia=through makosa=mistake+PLURAL .
    story.3:
      say: V alitoa=take-out+he | O kikaango=frying-pan cheusi=black tititi=completely:tititi , | V2 akikishika=hold+it | L3 kana_kwamba=as-if | V3 ni=be | C3 kito=gem cha_thamani=precious .
      clauses: 3=under-2
    story.4:
      say: O@topic-first hiki=this | V nilikiunguza=burn+i | T siku=day yangu=my ya_kwanza=first kama=as mpishi=cook-noun , | L2 na=and | S2 wazimamoto=firefighter+PLURAL | V2 walilazimika=must:kulazimika | V2b kuja=come | T2 mara_mbili=twice .
      clauses: 2=main
    story.5:
      say: V alicheka=laugh+she , | V2 akaanza=begin+and | M2 upya=again:upya , | L3 na=and | T3 sasa=now | S3 vikaango=frying-pan+PLURAL viwili=two vyeusi=black | V3 vinaning'inia=hang | P3 juu_ya=over jiko=stove .
      clauses: 2=main 3=main
  questions:
    - Kwa nini mwanagenzi alihuzunika? | Alikuwa ameunguza mchuzi. | Alikuwa amevunja sahani. | Tom alikuwa amemfokea.
    - Nani alikuwa amekiharibu kikaango cha zamani? | Tom. | Omar. | Nina.

degrees:
  title: Viwango
  patterns:
    even-less-likely:
      name: Kukanusha jambo gumu hata zaidi
      shape: S ha+V O , sembuse O
      notes: let-alone-with(sembuse)
    correcting-an-impression:
      name: Kusahihisha dhana potofu
      shape:
        - badala ya ku+V , S V O
        - S si C hasa , bali C
      notes: far-from-with(badala_ya) not-so-much-with(si_…_hasa_…_bali)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V anatatizika=barely:kutatizika+can | X [ hata=even ] | Vb kuchemsha=boil | O yai=egg , | L2 sembuse=let-alone@let-alone-with(sembuse) | V2 [ kuandaa=prepare ] | O2 chakula_cha_jioni=dinner cha_kifahari=opulent>elaborate .
      also:
        - (S X Vb O V / X Vb O S V) , L2 V2 O2
        - S V Vb X O , L2 V2 O2
      not: sembuse kuandaa > peke_yake kuandaa @let-alone-with(sembuse) / sembuse anaandaa / sembuse andaa @verb-form-after(sembuse,INFINITIVE)
    even-less-likely.2:
      say: V sina=have+not+i | X [ hata=even ] | O muda=time wa=of kusoma=read muhtasari=synopsis , | Ob@long-phrase-last sembuse=let-alone@let-alone-with(sembuse) mswada=screenplay mzima=whole wa_filamu=screenplay+PART .
      also:
        - X O V , Ob
        - sina muda wa kusoma hata muhtasari, sembuse mswada mzima wa filamu.
        - sina muda hata wa kusoma muhtasari, sembuse mswada mzima wa filamu.
        - sina hata muda wa kusoma muhtasari, sembuse mswada wa filamu mzima.
        - sina muda wa kusoma hata muhtasari, sembuse mswada wa filamu mzima.
        - X V O , Ob
      not: sembuse > peke_yake / ili @let-alone-with(sembuse) / sembuse ya @word-not-needed(ya)
    even-less-likely.3:
      say: V hatuwezi=can+not+we | Vb kumudu=afford | X [ hata=even ] | O fleti=apartment ya_nje_ya_mji=suburban , | Ob@long-phrase-last sembuse=let-alone@let-alone-with(sembuse) nyumba=house [ ya=of ] ufukweni=waterfront+on .
      also:
        - (V X Vb O / X O V Vb) , Ob
        - X V Vb O , Ob
    even-less-likely.4:
      say: S hata=even mtaalamu=professional-noun | V asingeweza=can+not+CONDITIONAL | Vb kufanya_kazi=work | M kwa=with:kwa usahihi=precision [ kama=like-similar>such ] huo=that:hiyo>such , | Sb@long-phrase-last sembuse=let-alone@let-alone-with(sembuse) mwanagenzi=amateur .
      also: S , Sb , V Vb M
      not: sembuse mwanagenzi > mwanagenzi sembuse @word-before-noun(sembuse) / sembuse wa mwanagenzi @word-not-needed(wa) / peke mwanagenzi @let-alone-with(sembuse)
    even-less-likely.5:
      say: V hakuwahi=ever+not+he>never+he | Vb kuonyesha=show | O majuto=remorse [ yoyote=any ] , | L2 sembuse=let-alone@let-alone-with(sembuse) | V2 kuomba_msamaha=apologize | M2 kwa=for:kwa tabia=behavior yake=his isiyosameheka=inexcusable .
    correcting-an-impression.1:
      say: L2 badala_ya=instead-of>far-from@far-from-with(badala_ya) | V2 kuonyesha=show>be | O2 uadui=hostile , | S wanakijiji=villager+PLURAL | V walitukaribisha=invite:kukaribisha+we | V3 tushiriki=share+SUBJUNCTIVE | O3 mlo=meal wao=their .
      clauses: 3=C
      also: S (V V3 O3 L2 V2 O2 / , L2 V2 O2 , V V3 O3)
      not: kuonyesha > walionyesha / wanaonyesha / onyesha @verb-form-after(badala_ya,INFINITIVE)
    correcting-an-impression.2:
      say: S thamani=value ya=of pete=ring hii=this | V si=be+not | C ya_kifedha=financial | X [ hasa=exactly>so-degree ] , | L2 bali=but-rather>as@not-so-much-with(si_…_hasa_…_bali) | V2 [ ni=be ] | C2 ya_kihisia=sentimental .
      clauses: 2=main
      also:
        - S (V X) C , L2 V2 C2
        - thamani ya hii pete si ya kifedha hasa, bali ni ya kihisia.
        - S V C , L2 (X V2-C2)
      not: bali > wala / bila / ili @not-so-much-with(si_…_hasa_…_bali)
    correcting-an-impression.3:
      say: L2 badala_ya=instead-of>far-from@far-from-with(badala_ya) | V2 kuokoa=save-economize | O2 muda=time , | S taratibu=procedure+PLURAL hizi=this za_urasimu=bureaucratic | V zinatatiza=complicate | M mno=enormously | O kazi=work-noun yetu=our .
      also:
        - (L2 V2 O2 , S V O M / S V (M O) L2 V2 O2 / S , L2 V2 O2 , V (M O))
        - badala ya kuokoa muda, hizi taratibu za urasimu zinatatiza mno kazi yetu.
        - badala ya kuokoa muda, hizi taratibu za urasimu zinatatiza kazi yetu mno.
        - badala ya kuokoa muda, taratibu za urasimu hizi zinatatiza mno kazi yetu.
    correcting-an-impression.4:
      say: S mafanikio=success yake=her | V hayatokani=come:kutokana+not | X hasa=exactly>so-degree | M na=with>from bahati=luck , | Mb bali=but-rather>as@not-so-much-with(hasa_…_bali) [ na=with>from ] kazi=work-noun ya_uangalifu=conscientious .
      also:
        - S V M X , Mb
        - S X V M , Mb
        - mafanikio yake hayatokani na bahati, bali hasa na kazi ya uangalifu.
      not: bali > bila / ili / kwamba @not-so-much-with(hasa_…_bali)
    correcting-an-impression.5:
      say: S kitabu=book chako=your | V si=be+not | C cha_juujuu=superficial | M hata_kidogo=anything-but>far-from@far-from-with(si_…_hata_kidogo) , | L2 [ bali=but-rather ] | V2 kinaibua=raise-question | O2 maswali=question+PLURAL mazito=profound kuhusu=about dhuluma=injustice .
      clauses: 2=main
    story.1:
      say: T kabla_ya=before mhadhara=lecture wake=her wa_kwanza=first wa_umma=public:-a_umma , | S Nina=nina | V hakuweza=can+not | Vb kutulia=relax , | L2 sembuse=let-alone | V2 kulala=sleep .
    story.2:
      say: V2@clause-before-main ninachoogopa=afraid+i+RELATIVE | X2 hasa=exactly>so-degree | V si=be+not | C kuzungumza=speak , | Cb bali=but-rather>as maswali=question+PLURAL ya=of yule=that profesa=professor mwenye_vituko=eccentric .
      clauses: 2=S
    story.3:
      say: V alifadhaika=dismay:kufadhaika+her | Vb kuona=see | S2 profesa=professor | V2 akikunja_uso=frown | T2 muda_wote_wa=throughout mhadhara=lecture , | T3 kisha=then | V3 akiinua=raise | O3 mkono=hand .
      clauses: 2=O 3=beside-2
    story.4:
      say: L2 badala_ya=instead-of>far-from | V2 kukosoa=criticize | O2 utafiti=research wake=her , | S profesa=professor>he | V aliuita=call-name+it | C wa_kina=insightful , | V3 akapendekeza=suggest+and>offer | V3b washirikiane=collaborate .
      clauses: 3=main
    story.5:
      say: V alikuwa=be+he+PAST | Vb akikunja_uso=frown | L2 kwa_sababu=because tu=only | V2 alikuwa=be+he+PAST | V2b ameacha=leave-behind | O2 miwani=glasses yake=his | P2 kwenye=on:kwenye treni=train .
  questions:
    - Profesa alipendekeza kufanya nini? | Kufanya kazi na Nina. | Kuchapisha mhadhara wake. | Kusahihisha makosa yake.
    - Kwa nini profesa alikuwa akikunja uso? | Hakuwa na miwani yake. | Hakuweza kusikia vizuri. | Alikuwa anaumwa na kichwa.
