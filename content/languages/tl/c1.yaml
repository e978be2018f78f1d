emphasis:
  title: Pagbibigay-diin
  patterns:
    singling-out:
      name: Pagtatampok ng isang tao o bagay
      shape:
        - C ang V …
        - P S V
      notes: emphasis-first single-out-with(ang) actor-voice
    leading-up:
      name: Paghahanda sa pangunahing punto
      shape: ang V E ay C
      notes: lead-up-with(ay) topic-marker(ay) focus-last
  sentences:
    singling-out.1:
      say: C@emphasis-first si=DEFINITE Nina=nina | L2 ang=NOMINALIZER@single-out-with(ang) | V2 nakahanap=find:makahanap+ACTOR_VOICE | O2 ng=OBJECT posil=fossil | P2 malapit=near:malapit sa=to lumang=old+LINKER tulay=bridge .
      clauses: 2=S
      also: L2 V2 O2 P2 , C / P2 , C L2 V2 O2
      not: ang nakahanap > sino nakahanap @single-out-with(ang) / ang nahanap @actor-voice / ang sino nakahanap @word-not-needed(sino)
    singling-out.2:
      say: C@emphasis-first [ ang=DEFINITE ] kasimplehan=simplicity ng=of disenyong=design+LINKER ito=this | L2 ang=NOMINALIZER@single-out-with(ang) | V2 nagpapaganda=beautiful:magpaganda+CAUSATIVE>make+beautiful | O2 rito=it | M2 [ nang_husto=enormously>so-degree ] .
      clauses: 2=S
      also: C L2 V2 M2 O2
    singling-out.3:
      say: C@emphasis-first kayo=you:kayo | X [ po=POLITE ] | L2 ang=NOMINALIZER@single-out-with(ang) | V2 nagpalakas=reassure:magpalakas | O2 ng=OBJECT loob=inside>reassure ko=my>i | L3 noong=when-link:noong | V3 gusto=want | E3 kong=i+LINKER | V3b isara=close | S3 ang=SUBJECT studio=studio .
      clauses: 2=S 3=under-2
      also:
        - L3 V3 E3 V3b S3 , C X L2 V2 O2
        - kayo po ang nagpalakas sa loob ko noong gusto kong isara ang studio.
        - noong gusto kong isara ang studio, kayo po ang nagpalakas sa loob ko.
      not: kayo po ang > ninyo po ang @word-for-this-sense(kayo,ninyo) / kayo po sino / kayo po sa @single-out-with(ang)
    singling-out.4:
      say: P@emphasis-first sa=in Tokyo=tokyo | S tayo=we:tayo@clitic-second | T unang=first-time+LINKER | V nagtulungan=collaborate | M sa=on [ isang=INDEFINITE ] malaking=large+LINKER proyekto=project .
      not: Tokyo tayo > Tokyo ang tayo @word-not-needed(ang) / Tokyo natin @word-for-this-sense(tayo,natin) / Tokyo kami @inclusive-we(tayo,kami)
    singling-out.5:
      say: C@emphasis-first [ ang=DEFINITE ] panunuya=sarcasm niya=his , | Cb@aside-after-phrase hindi=not [ ang=DEFINITE ] puna=criticism [ niya=his ] , | L2 ang=NOMINALIZER@single-out-with(ang) | V2 nakakasakit=offend | O2 sa=OBJECT [ mga=PLURAL ] katrabaho=colleague [ niya=his ] .
      also: C L2 V2 O2 , Cb
      clauses: 2=S
    leading-up.1:
      say: L2 ang=NOMINALIZER | V2 kailangan=need | E2 ko=i | L ay=TOPIC@lead-up-with(ay) | C@focus-last [ isang=INDEFINITE ] maluwang=spacious na=LINKER kuwartong=room+LINKER may=with:may magandang=good:maganda+LINKER bentilasyon=ventilation .
      clauses: 2=S
      also:
        - C L2 V2 E2 ~L
        - ang kailangan ko ay isang kuwartong maluwang na may magandang bentilasyon.
        - isang kuwartong maluwang na may magandang bentilasyon ang kailangan ko.
      not: ang kailangan ko ay > ano kailangan ko ay @word-for-this-sense(ang,ano) / ang kailangan ako ay @word-for-this-sense(ko,ako) / ay ang kailangan ko @linker-after-subject
    leading-up.2:
      say: L2 ang=NOMINALIZER | V2 pinakahinahangaan=most+admire | E2 namin=we:namin | R2 kay=about:kay Nina=nina | L ay=TOPIC@lead-up-with(ay) | C@focus-last [ ang=DEFINITE ] katatagan=resilience niya=her sa=in mahihirap=difficult+PLURAL na=LINKER panahon=times-period .
      clauses: 2=S
      also:
        - C L2 V2 E2 R2 ~L
        - ang pinakahinahangaan namin kay Nina ay ang katatagan niya sa panahon na mahihirap.
    leading-up.3:
      say: L2 ang=NOMINALIZER | V2 ikinababahala=worry-someone | E2 ng=ERGATIVE mga=PLURAL mananaliksik=researcher | L ay=TOPIC@lead-up-with(ay) | C@focus-last [ ang=DEFINITE ] pagkawala=loss ng=of biodiversity=biodiversity sa=in mga=PLURAL ilog=river natin=our:natin .
      clauses: 2=S
      also: C L2 V2 E2 ~L
    leading-up.4:
      say: L2 ang=NOMINALIZER | V2 gusto=want | E2 ko=i | X2 lang=only>all | T2 pagkatapos=after ng=of nakakabagot=tedious na=LINKER pulong=meeting | L ay=TOPIC@lead-up-with(ay) | C@focus-last nakakapreskong=refreshing+LINKER paglalakad=walk-noun .
      clauses: 2=S
      also:
        - T2 , L2 V2 E2 X2 L C
        - (C L2 V2 E2 X2 / C X2 L2 V2 E2) T2 / T2 , (C L2 V2 E2 X2 / C X2 L2 V2 E2) ~L
        - L2 V2 E2 X2 L C T2 / L2 V2 E2 T2 L C X2
        - ang gusto ko lang pagkatapos ng pulong na nakakabagot ay nakakapreskong paglalakad.
      not: ang gusto ko lang > ang gusto lang ko @word-before-word(ko,lang) / ang lang gusto ko @particle-second(lang) / ano gusto ko lang @word-for-this-sense(ang,ano)
    leading-up.5:
      say: L2 ang=NOMINALIZER | T2 una=first-adv:una | E2 ninyong=you:ninyo+LINKER | V2@verb-after-clitics dapat=should | V2b gawin=do | L ay=TOPIC@lead-up-with(ay) | V3 bunutin_sa_saksakan=unplug | S3 ang=SUBJECT bawat=every appliance=appliance sa=in kusina=kitchen .
      clauses: 2=S 3=C
      also:
        - L2 V2 T2 E2 V2b L V3 S3
        - V3 S3 L2 T2 E2 V2 V2b ~L
      not: gawin ay > ginawa ay @verb-form-after(dapat,INFINITIVE) / gumawa ay @object-voice / gawin ng @lead-up-with(ay)
    story.1:
      say: T tuwing=every:tuwing umaga=morning , | V natutuklasan=discover | E ni=ERGATIVE Ginoong_Silva=mr-silva | L2 na=that-clause | V2 may=exist nawawala=disappear | X2@clitic-second na_namang=again:na_naman+LINKER>other | O2 punla=seedling | P2 sa=from:sa hardin=garden niya=his .
      clauses: 2=O
    story.2:
      say: C sigurado=certain | S akong=i+LINKER | C2@emphasis-first ang=DEFINITE aso=dog mo=your | L3 ang=NOMINALIZER | V3 sumisira=destroy | O3 sa=OBJECT mga=PLURAL gulay=vegetable ko=my .
      clauses: 2=O 3=S2
    story.3:
      say: M atubiling=reluctantly+LINKER | V pumayag=agree-consent | S si=SUBJECT Tom=tom | L2 na=LINKER | V2 magpalipas=spend-time | O2 ng=OBJECT maginaw=chilly na=LINKER gabi=night | M2 sa=in pagbabantay=watch:magbantay+VERBAL_NOUN ng=of hardin=garden | M2b kasama=with niya=he .
      clauses: 2=O
    story.4:
      say: L2 ang=NOMINALIZER | V2 nakita=see | E2 nila=they | T2 nang=at:nang hatinggabi=midnight | L ay=TOPIC | C@focus-last isang=INDEFINITE hukbo=army ng=of mga=PLURAL kuhol=snail | L3 na=RELATIVE | V3 nagmamartsa=march-verb | P3 patungo_sa=toward letsugas=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T kinabukasan=next+day:kinabukasan , | V nakatanggap=receive | S ang=SUBJECT aso=dog | O ng=OBJECT pormal=formal na=LINKER paghingi_ng_tawad=apology at=and ng=OBJECT napakalaking=enormous+LINKER buto=bone .
  questions:
    - Ano ang sumisira sa mga gulay? | Mga kuhol. | Mga kalapati. | Ang aso ni Tom.
    - Ano pa ang natanggap ng aso bukod sa paghingi ng tawad? | Buto. | Bola. | Kumot.

whatever-happens:
  title: Anuman ang mangyari
  patterns:
    no-matter-how:
      name: Pagsasabing hindi mahalaga kung gaano
      shape: kahit gaano ka+C S , V S
      notes: no-matter-with(kahit_gaano) fixed-pair(gaano,ka-)
      forms:
        - pagod → kahit gaano kapagod
        - madalas → kahit gaano kadalas
    covering-every-case:
      name: Pagsaklaw sa lahat ng posibilidad
      shape:
        - anuman ang V , V S
        - V man o hindi
      notes: no-matter-with(man) whether-or-not-with(man_o_hindi)
      forms:
        - ano → anuman
        - sino → sinuman
        - saan → saanman
        - alin → alinman
  sentences:
    no-matter-how.1:
      say: L2 kahit=no-matter@no-matter-with(kahit_gaano) | C2 gaano=how:gaano kapagod=tired@fixed-pair(gaano,ka-) | S2 si=SUBJECT Sara=sara , | T lagi=always | S siyang=she+LINKER | C maingat_magsalita=tactful | R@detail-after-description sa=to [ mga=PLURAL ] pasyente=patient [ niya=her ] .
      also:
        - T S C R L2 C2 S2
        - kahit gaano si Sara kapagod, lagi siyang maingat magsalita sa mga pasyente niya.
      not: gaano kapagod > paano kapagod @word-for-this-sense(gaano,paano) / gaano napakapagod @fixed-pair(gaano,ka-) / kapagod gaano @word-before-word(gaano,kapagod)
    no-matter-how.2:
      say: L2 kahit=no-matter@no-matter-with(kahit_gaano) | M2 gaano=how:gaano+much | E2 mo=you | X2 [ pa=still:pa ] | S2 ako=i | V2@verb-after-clitics bolahin=flatter , | X hindi=not | E ko=i | V ipapahiram=lend+FUTURE | R [ sa=to iyo=you ] | S ang=SUBJECT kotse=car ko=my .
      also: L2 M2 E2 X2 S2 V2 , X E (V S R / R V S) / X E (V (R S) / R V S) L2 M2 E2 X2 S2 V2 / L2 X2 M2 E2 S2 V2 , X E V (R S)
    no-matter-how.3:
      say: L2 kahit=no-matter@no-matter-with(kahit_gaano) | M2 gaano=how:gaano | E2 namin=we:namin | T2 kadalas=often@fixed-pair(gaano,ka-) | V2@verb-after-clitics linisin=clean-verb | S2 ang=SUBJECT balkonahe=balcony , | T laging=always+LINKER | V bumabalik=return | S ang=SUBJECT mga=PLURAL kalapati=pigeon .
      also: L2 M2 T2 E2 V2 S2 , T V S / T V S L2 M2 (E2 T2) V2 S2
      not: gaano namin kadalas > paano namin kadalas @word-for-this-sense(gaano,paano) / gaano namin madalas @fixed-pair(gaano,ka-) / gaano kami kadalas @word-for-this-sense(namin,kami)
    no-matter-how.4:
      say: V kailangang=must+LINKER | Vb suriin=check:suriin | E ng=ERGATIVE [ isang=INDEFINITE ] mamamahayag=journalist | S ang=SUBJECT bawat=every tsismis=rumor , | M2 gaano=how:gaano | X2@particle-second(man) man=no-matter:man@no-matter-with(gaano_man) | S2 ito=it | C2 kapani-paniwala=plausible .
      also:
        - M2 X2 (S2 C2) , V Vb E S / V Vb E S , M2 X2 C2 S2 / M2 X2 C2 S , V Vb S2 E
        - V Vb S E , M2 X2 S2 C2
      not: gaano man > man gaano @particle-second(man) / magkano man @word-for-this-sense(gaano,magkano) / ilan man @word-for-this-sense(gaano,ilan)
    no-matter-how.5:
      say: M2 gaano=how:gaano | X2@particle-second(man) man=no-matter:man@no-matter-with(gaano_man) | C2@fixed-pair(gaano,ka-) kabigat=heavy>daunting | S2 ang=SUBJECT gawain=task , | V tatapusin=finish:tapusin+FUTURE | S [ iyon=that>it ] | E ng=ERGATIVE mga=PLURAL babaeng=woman+LINKER ito=this .
      also:
        - V S E M2 X2 C2 S2 / V E S2 , M2 X2 (S C2)
        - M2 X2 C2 S2 , V E S
    covering-every-case.1:
      say: C2 anuman=whatever@no-matter-with(anuman) | S2 ang=SUBJECT mangyari=happen | P2 sa=at trabaho=work-noun , | T lagi=always | S kang=you+LINKER | V puwedeng=can:puwede+LINKER | Vb magtapat=confide | R sa=to akin=i .
      also: T S V Vb R , C2 S2 P2
      not: anuman ang mangyari > sinuman ang mangyari @word-for-this-sense(anuman,sinuman) / anuman sa mangyari @subject-marker(ang) / ano ang mangyari @no-matter-with(anuman)
    covering-every-case.2:
      say: C2 sinuman=whoever@no-matter-with(sinuman) | S2 ang=SUBJECT nagdisenyo=design-verb | O2 ng=OBJECT mapanlikhang=ingenious+LINKER mekanismong=mechanism+LINKER ito=this , | V marami=much | S siyang=he+LINKER | Vb alam=know | M [ tungkol=about:tungkol ] sa=to [ mga=PLURAL ] orasan=clock .
      also: V S Vb M , C2 S2 O2
    covering-every-case.3:
      say: V kailangan=must | E nating=we:natin+LINKER | Vb bayaran=pay:bayaran | S ang=SUBJECT invoice=invoice , | V2 gusto=like | X2@particle-second(man) [ man=whether:man@whether-or-not-with(man_o_hindi) ] | E2 natin=we:natin | L2 o=or hindi=not | S2 ang=SUBJECT resulta=result .
      also: V E Vb S , V2 (X2 E2) (L2 S2) / V2 (X2 E2) (L2 S2) , V E Vb S
      not: gusto man natin o hindi > man gusto natin o hindi @particle-second(man) / gusto man natin o wala / gusto man natin o huwag @whether-or-not-with(man_o_hindi)
    covering-every-case.4:
      say: P2 saanman=wherever@no-matter-with(saanman) | V2 pumunta=go | S2 si=SUBJECT Mia=mia , | V nagdadala=bring>take | S siya=she | O ng=OBJECT sketchbook=sketchbook at=and ilang=a-few+LINKER lapis=pencil .
      also:
        - V (S2 O) P2 S V2 / P2 S V2 , V (S2 O) / V S O P2 V2 S2
        - saanman pumunta si Mia, nagdadala siya ng ilang lapis at sketchbook.
        - P2 S2 V2 , V S O
        - nagdadala si Mia ng ilang lapis at sketchbook saanman siya pumunta.
      not: saanman > nasaanman @word-for-this-sense(saan,nasaan) / anuman @word-for-this-sense(saanman,anuman) / ang saanman @word-not-needed(ang)
    covering-every-case.5:
      say: C2 alinmang=whichever+LINKER@no-matter-with(alinman) ruta=itinerary | S2 ang=SUBJECT piliin=choose:piliin | E2 ninyo=you:ninyo , | V magpapalipas=spend-time+FUTURE | X [ po=POLITE ] | S kayo=you:kayo | O ng=OBJECT dalawang=two+LINKER gabi=night | P sa=on tangway=peninsula .
      also:
        - V X S (O P) , C2 S2 E2 / C2 X S2 E2 , V S (O P) / C2 S2 E2 , V X S P O
        - C2 S2 (X E2) , V S (O P)
    story.1:
      say: V nangako=promise | S si=SUBJECT Omar=omar | R sa=to anak=daughter:anak niya=his | L2 na=that-clause | V2 tutugtog=play-music+FUTURE | S2 siya=he | O2 ng=OBJECT gitara=guitar | P2 sa=at party=party nito=her:nito , | C3 anuman=whatever | S3 ang=SUBJECT mangyari=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T nang=on:nang araw=day na=LINKER iyon=that , | X hindi=not | E niya=he | V mahanap=can+find | S ang=SUBJECT gitara=guitar , | L2 kahit=no-matter | C2 anong=any:ano+LINKER>hard-adv | S2 hanap=search:hanap niya=his>he .
    story.3:
      say: V2 may=have:may | O2 instrumento=instrument | S2 ka=you | X2@clitic-cluster man=whether:man | L2 o=or wala=not:wala , | C sampung=ten+LINKER bata=child | S ang=SUBJECT umaasa=expect:umasa | O sa=OBJECT konsiyerto=concert .
    story.4:
      say: V namigay=hand-out | S siya=he | O ng=OBJECT mga=PLURAL kaldero=pot at=and sandok=spoon:sandok na=LINKER kahoy=wooden , | L2 at=and | V2 naging=become>be | C2 pambihirang=phenomenal+LINKER tagumpay=success | S2 ang=SUBJECT biglaang=spontaneous+LINKER konsiyerto=concert .
      clauses: 2=main
    story.5:
      say: C iyan=that:iyan | X na=already>ever | S ang=SUBJECT pinakamagandang=most+good:maganda+LINKER bagay=thing | L2 na=RELATIVE | V2 lumabas=exit>come | P2 sa=from:sa mga=PLURAL kaldero=pot mo=your .
      clauses: 2=in-S
  questions:
    - Ano ang problema ni Omar? | Nawawala ang gitara niya. | Nasaktan ang kamay niya. | Nakalimutan niya ang mga kanta.
    - Ano ang ginawa ng mga bata gamit ang mga kaldero? | Tumugtog sila. | Nagluto sila ng sopas. | Nagtayo sila ng tore.

hindsight:
  title: Pagbabalik-tanaw
  patterns:
    another-present:
      name: Ang lagay sana ngayon kung iba ang nakaraan
      shape: kung V S , C sana S ngayon
      notes: mixed-condition unreal-result-with(sana)
    deducing-the-past:
      name: Paghinuha sa nangyari
      shape:
        - siguradong V S
        - baka V S
        - imposibleng V S
      notes: past-deduction-with(siguradong) possibility-with(baka) perfective-for-whole
  sentences:
    another-present.1:
      say: L2 kung=if | V2 nag-charge=charge-battery:mag-charge+PERFECTIVE | S2 ako=i | O2 ng=OBJECT telepono=phone | T2 kagabi=last-night , | X hindi=not | Xb sana=CONDITIONAL@mixed-condition | S tayo=we:tayo | V naliligaw=lost | T ngayon=now .
      also:
        - L2 V2 S2 (O2 T2) , (X (Xb S) / Xb X S) (V T) / X (Xb S) V T L2 V2 S2 (O2 T2) / L2 V2 Xb S2 O2 T2 , X S V T
        - L2 V2 S2 (O2 T2) , T X Xb S V
      not: nag-charge > magcha-charge / mag-charge / pagcha-charge @tense-matches-time
    another-present.2:
      say: L2 kung=if | V2 nagsuot=wear+PERFECTIVE | S2 ka=you | O2 ng=OBJECT mas=more maayos=good:maayos na=LINKER sapatos=shoe , | V wala=not:wala+have | S ka=you | X sanang=CONDITIONAL+LINKER@mixed-condition | O [ mga=PLURAL ] paltos=blister | T ngayon=now .
      also:
        - V S X O T L2 V2 S2 O2
        - kung nagsuot ka ng sapatos na mas maayos, wala ka sanang mga paltos ngayon.
        - L2 V2 S2 O2 , T V S X O
        - wala ka sanang mga paltos ngayon kung nagsuot ka ng sapatos na mas maayos.
      not: wala ka sanang > hindi ka sanang @absence-with(wala) / wala sanang ka @word-before-word(ka,sana) / wala mo sanang @word-for-this-sense(ka,mo)
    another-present.3:
      say: C karpintero=carpenter | X [ na=already ] | Xb sana=CONDITIONAL@mixed-condition | S siya=he | T ngayon=today | L2 kung=if | V2 tinapos=finish:tapusin+PERFECTIVE | E2 niya=he | S2 ang=SUBJECT pagsasanay=apprenticeship [ niya=his ] .
      also:
        - C X S Xb T L2 V2 E2 S2 / L2 V2 E2 S2 , (C X (Xb S) / Xb C X S) T
        - C X Xb T S L2 V2 E2 S2 / L2 V2 E2 S2 , (C X Xb T S / T C X Xb S) / T , C X Xb S L2 V2 E2 S2
    another-present.4:
      say: L2 kung=if | X2 hindi=not | E2 nila=they | V2 nilustay=squander+PERFECTIVE | S2 ang=SUBJECT mana=inheritance [ nila=their ] , | C [ sa=to ] kanila=their:kanila>they+own-verb | X pa=still:pa | Xb sana=CONDITIONAL@mixed-condition | S ang=SUBJECT taniman=orchard .
      also: C X Xb S L2 X2 E2 V2 S2 / L2 X2 E2 V2 S2 , Xb C X S
      not: nila nilustay > nila lustayin @form-needed(PERFECTIVE) / sila nilustay @word-for-this-sense(nila,sila) / nilustay nila @clitic-second
    another-present.5:
      say: C doktor=doctor | X@particle-second(kaya) kaya=QUESTION+PRESUMPTIVE | S si=SUBJECT Sara=sara | T ngayon=today | L2 kung=if@mixed-condition | X2 hindi=not | V2 nagsakripisyo=sacrifice-verb+PERFECTIVE | M2 nang_husto=enormously>so-degree+much | S2 ang=SUBJECT [ mga=PLURAL ] magulang=parent niya=her ?
      also: C X (S T) L2 X2 V2 (M2 S2) / L2 X2 V2 (M2 S2) , C X (S T)
    deducing-the-past.1:
      say: X siguradong=must-deduction@past-deduction-with(siguradong) | V may=exist>someone | Vb kumain=eat+PERFECTIVE | O ng=OBJECT cake=cake , | L2 dahil=because | V2 may=exist | O2@existing-thing-after-verb [ mga=PLURAL ] mumo=crumb | P2 kung_saan-saan=everywhere .
      also: L2 V2 O2 P2 , X V Vb O / X V Vb O , L2 P2 V2 O2
      not: may kumain > may kain @form-needed(PERFECTIVE) / may ang kumain @word-not-needed(ang) / kumain may @word-before-word(may,kumain)
    deducing-the-past.2:
      say: X imposibleng=impossible+LINKER>can+not@past-deduction-with(imposibleng) | V nag-expire=expire+PERFECTIVE | Xb [ na=already ] | S ang=SUBJECT pasaporte=passport mo=your , | L2 dahil=because | T2 noong=on:noong+PAST nakaraang=last-previous+LINKER taon=year | E2 mo=you | X2 lang=only | S2 [ ito=it ] | V2@verb-after-clitics ni-renew=renew .
      also: X V Xb S , L2 (V2 E2 S2 T2 X2 / V2 E2 X2 S2 T2) / L2 (T2 E2 X2 S2 V2 / V2 E2 S2 T2 X2) , X V Xb S
    deducing-the-past.3:
      say: X baka=may@possibility-with(baka) | V naiwala=misplace+PERFECTIVE | E ko=i | S ang=SUBJECT resibo=receipt | L2 habang=while | V2 nagliligpit=tidy-verb | S2 [ ako=i ] | P2 sa=in opisina=office .
      also:
        - L2 V2 S2 P2 , X V E S
        - X L2 V2 S2 P2 , V E S
      not: baka naiwala ko > naiwala baka ko @particle-first(baka) / baka naiwala akin @word-for-this-sense(ko,akin) / baka pagkawala ko @form-needed(PERFECTIVE)
    deducing-the-past.4:
      say: C malamig=cold | S ang=SUBJECT [ mga=PLURAL ] radyetor=radiator , | L2 kaya=so | X2 siguradong=must-deduction@past-deduction-with(siguradong) | V2 huminto=stop+PERFECTIVE | S2 ang=SUBJECT pampainit=heating | T2 kagabi=last-night>night .
      clauses: 2=main
      also: C S , L2 X2 (V2 T2) S2
      not: huminto > hihinto @tense-matches-time / hinto / paghinto @form-needed(PERFECTIVE)
    deducing-the-past.5:
      say: X siguro=perhaps:siguro>may@possibility-with(siguro) | V bumalik=turn-back+PERFECTIVE | S ang=SUBJECT mga=PLURAL mamumundok=mountaineer | M dahil_sa=because-of mahirap=difficult na=LINKER daan=path>terrain .
      also:
        - M , X V S
        - V X S M / M , V X S
        - siguro bumalik ang mga mamumundok dahil sa daan na mahirap.
        - bumalik siguro ang mga mamumundok dahil sa daan na mahirap.
        - X M V S
        - dahil sa daan na mahirap, siguro bumalik ang mga mamumundok.
        - dahil sa daan na mahirap, bumalik siguro ang mga mamumundok.
    story.1:
      say: V nakakita=find:makakita | S si=SUBJECT Mia=mia | O ng=OBJECT isang=one+LINKER pumpon=bouquet ng=of biyoleta=violet | P sa=at pinto=door ng=of studio=studio niya=her , | L2 pero=but | V2 walang=none+exist+LINKER | O2@existing-thing-after-verb kasamang=with+LINKER sulat=note:sulat .
      clauses: 2=main
    story.2:
      say: X siguradong=must-deduction | V iniwan=leave-behind | S iyan=that:iyan>they | R para=for:para sa=to iyo=you | E ng=ERGATIVE isang=INDEFINITE mahiyaing=timid+LINKER tagahanga=admirer , | L2 at=and saka=then:saka | S2 siya=he | V2 tumakbo=run-away:tumakbo .
      clauses: 2=main
    story.3:
      say: L2 kung=if | V2 dumating=come | X2 lang=only | S2 ako=i | P2 sa=to trabaho=work-noun | T2 sa_oras=on-time , | V alam=know | E ko=i | X sana=CONDITIONAL | L3 kung=whether | C3 sino=who | S3 siya=he>it .
      clauses: 3=O
    story.4:
      say: T maghapon=all+day:maghapon | S silang=they+LINKER | V nanghula=speculate , | L2 hanggang=until sa=to | V2 sumugod=rush-in papasok=into:papasok | S2 si=SUBJECT Omar=omar , | L3 na=RELATIVE | V3 naghahanap=look-for | O3 ng=OBJECT regalo=gift niya=his para=for:para kay=to:kay Sara=sara .
      clauses: 3=in-S2
    story.5:
      say: X siguradong=must-deduction | P dito=here | E ko=i | V@verb-after-clitics naiwan=leave-behind:maiwan | S ang=SUBJECT mga=PLURAL bulaklak=flower | L2 habang=while | V2 nagtatali=tie | S2 ako=i | O2 ng=OBJECT sintas=shoelace !
  questions:
    - Para kanino talaga ang mga bulaklak? | Kay Sara. | Kay Mia. | Kay Nina.
    - Bakit kaya inilapag ni Omar ang mga bulaklak? | Para itali ang sintas niya. | Para sagutin ang telepono niya. | Para hanapin ang mga susi niya.

saying-it-briefly:
  title: Sa maikling salita
  patterns:
    act-after-act:
      name: Maikling pag-uugnay ng magkasunod na kilos
      shape:
        - matapos V O , V S
        - palibhasa'y V , C S
      notes: after-with(matapos) reason-with(palibhasa) shared-subject
    accompanying-circumstance:
      name: Pagdaragdag ng kasabay na nangyayari
      shape:
        - V S habang V
        - V S , hawak ang …
      notes: accompanying-with(habang) accompanying-with(hawak) shared-subject
  sentences:
    act-after-act.1:
      say: L2 matapos=after:matapos@after-with(matapos) | V2 busisiin=scrutinize | S2 ang=SUBJECT bawat=every pahina=page ng=of kontrata=contract , | V pinirmahan=sign | X [ na=already ] | S [ ito=it ] | E ni=ERGATIVE Ginang_Novak=ms-novak | T sa_wakas=finally .
      also:
        - L2 V2 S2 , (T V X S E / V X S T E) / (T , V X S E / V X S (E T)) L2 V2 S2
        - L2 V2 S2 , (V X E S T / T V X E S)
        - L2 V2 E S2 , (V X S T / T V X S)
      not: busisiin > bubusisiin / binubusisi / busisi @verb-form-after(matapos,INFINITIVE)
    act-after-act.2:
      say: L2 palibhasa'y=because:palibhasa@reason-with(palibhasa) | V2 lumaki=grow-up@shared-subject | P2 sa=in Canada=canada , | C sanay=accustomed | S ako=i | M sa=to mahaba=long at=and malamig=cold na=LINKER taglamig=winter .
      also:
        - L2 P2 V2 , C S M / C S M , L2 (V2 P2)
        - palibhasa'y lumaki sa Canada, sanay ako sa taglamig na mahaba at malamig.
        - palibhasa'y lumaki sa Canada, sanay ako sa malamig at mahaba na taglamig.
        - L2 (V2 S P2 / P2 S V2) , C M
        - sanay ako sa malamig at mahaba na taglamig, palibhasa'y lumaki sa Canada.
        - palibhasa'y lumaki sa Canada, sanay ako sa taglamig na malamig at mahaba.
    act-after-act.3:
      say: L2 matapos=after:matapos@after-with(matapos) | V2 ipaayos=renovate | S2 ang=SUBJECT kusina=kitchen , | V wala=none+have | X na=CHANGE_OF_STATE>remain | S kaming=we:kami+LINKER | O pera=money | M para=for:para sa=to bagong=new+LINKER muwebles=furniture .
      also: V X S O M L2 V2 S2
      not: ipaayos > ipapaayos / ipinapaayos / ayos @verb-form-after(matapos,INFINITIVE)
    act-after-act.4:
      say: L2 matapos=after:matapos@after-with(matapos) | V2 mangolekta=collect@shared-subject | O2 ng=OBJECT sapat=enough na=LINKER ispesimen=specimen , | V bumalik=return | P sa=to laboratoryo=laboratory | S ang=SUBJECT mga=PLURAL mananaliksik=researcher .
      also:
        - L2 V2 O2 , V S P / V (S P) L2 V2 O2
        - L2 V2 (S O2) , V P
        - matapos mangolekta ng ispesimen na sapat, bumalik sa laboratoryo ang mga mananaliksik.
      not: mangolekta > mangongolekta / nangongolekta / kolekta @verb-form-after(matapos,INFINITIVE)
    act-after-act.5:
      say: L2 matapos=after:matapos@after-with(matapos) | V2 maloko=cheat-swindle:maloko | T2 minsan=once , | C maingat=wary | X [ na=CHANGE_OF_STATE ] | T ngayon=now | S si=SUBJECT Tom=tom | M sa=to [ mga=PLURAL ] alok=offer-noun na=LINKER masyadong=too+LINKER>unusually mura=cheap .
      also:
        - L2 (V2 T2) , (C X (T S) / T C X S) M / C X (T S) M L2 V2 T2
        - L2 (V2 T2) , (C X S M T / C X T M S)
        - matapos maloko minsan, maingat na ngayon si Tom sa mga masyadong mura na alok.
        - matapos maloko minsan, maingat na ngayon si Tom sa masyadong mura na mga alok.
        - L2 V2 (T2 S) , C X T M
    accompanying-circumstance.1:
      say: V tumakbo=run | S si=SUBJECT Leo=leo | P sa=along:sa plataporma=platform , | V2 hawak=clutch:hawak@accompanying-with(hawak) | M2 [ nang=ADVERBIAL mahigpit=strict>clutch ] | S2 ang=SUBJECT tiket=ticket [ niya=his ] | P2 sa=in isang=one+LINKER kamay=hand .
      also: V (S P) , V2 (M2 S2 P2) / V2 M2 (S2 P2) , V (S P)
    accompanying-circumstance.2:
      say: V hinintay=wait:hintayin | E namin=we:namin | S ang=SUBJECT huling=last+LINKER bus=bus , | L2 [ habang=while@accompanying-with(habang) ] | V2 namamanhid=numb:mamanhid+IMPERFECTIVE | M2 sa=because-of:sa lamig=cold-noun | S2 ang=SUBJECT [ mga=PLURAL ] daliri=finger [ namin=our:namin ] .
      also: V E S , L2 V2 S2 M2 / L2 V2 (M2 S2) , V E S
      not: namamanhid > mamanhid / mamamanhid / pamamanhid @verb-form-after(habang,IMPERFECTIVE)
    accompanying-circumstance.3:
      say: V nakaupo=sit:nakaupo | P sa=in hardin=garden | S ang=SUBJECT dalawang=two+LINKER matandang=elderly+LINKER magkaibigan=friend:magkaibigan , | L2 [ habang=while@accompanying-with(habang) ] | V2 ginugunita=reminisce+IMPERFECTIVE@shared-subject | S2 ang=SUBJECT kabataan=youth [ nila=their ] .
      also: V S P , L2 V2 S2 / L2 V2 S2 , V (P S)
      not: ginugunita > gunitain / gugunitain / paggunita @verb-form-after(habang,IMPERFECTIVE)
    accompanying-circumstance.4:
      say: X hindi=not | S ako=i | V makapagpokus=can+concentrate | O sa=on trabaho=work-noun | L2 habang=while>with@accompanying-with(habang) | V2 bumubusina=honk+IMPERFECTIVE | S2 ang=SUBJECT [ mga=PLURAL ] kotse=car | P2 sa_labas_ng=outside-of bintana=window [ ko=my ] .
      also:
        - X S V O L2 V2 P2 S2 / L2 V2 (S2 P2) , X S V O
        - hindi ako makapagpokus sa trabaho ko habang bumubusina ang mga kotse sa labas ng bintana.
    accompanying-circumstance.5:
      say: V bumaba=descend>leave | S ang=SUBJECT mga=PLURAL pasahero=passenger | P sa=from:sa kulob=stuffy na=LINKER tren=train | L2 habang=while@accompanying-with(habang) | V2 nagrereklamo=grumble+IMPERFECTIVE | M2 [ tungkol=about:tungkol ] sa=to mahabang=long+LINKER pagkaantala=delay .
      also:
        - V P S L2 V2 M2 / L2 V2 M2 , V (S P)
        - V (S P) , V2 M2 ~L2
        - bumaba ang mga pasahero sa tren na kulob habang nagrereklamo tungkol sa mahabang pagkaantala.
        - bumaba sa tren na kulob ang mga pasahero habang nagrereklamo tungkol sa mahabang pagkaantala.
      not: nagrereklamo > magreklamo / magrereklamo / pagrereklamo @verb-form-after(habang,IMPERFECTIVE)
    story.1:
      say: L2 matapos=after:matapos | V2 isara=close | S2 ang=SUBJECT restawran=restaurant | T2 nang=on:nang gabing=night+LINKER iyon=that , | V may=exist>something | Vb narinig=hear | S si=SUBJECT Tom=tom | L3 na=RELATIVE | V3 kumakaluskos=rustle | P3 sa_gitna_ng=among mga=PLURAL kahon=box .
      clauses: 3=O
    story.2:
      say: M dahan-dahan=slowly:dahan-dahan>creep | S siyang=he+LINKER | V lumapit=come:lumapit>creep | P sa=toward:sa ingay=noise , | V2 kumakabog=pound-beat | S2 ang=SUBJECT puso=heart | L3 at=and | V3 may=have:may hawak=hold:hawak>hand | O3 na=LINKER kawali=frying-pan .
      clauses: 3=beside-2
    story.3:
      say: M sa_halip_na=instead-of magnanakaw=thief , | V nakakita=find:makakita | S siya=he | O ng=OBJECT ligaw=stray na=LINKER kuting=kitten | L2 na=RELATIVE | V2 ngumangatngat=gnaw | O2 ng=OBJECT isang=one+LINKER pirasong=piece+LINKER tinapay=bread .
      clauses: 2=in-O
    story.4:
      say: L2 matapos=after:matapos | V2 kainin=eat:kainin | S2 ang=SUBJECT pinakamasarap=most+delicious>good na=LINKER isda=fish ni=of:ni Tom=tom , | V nakatulog=fall-asleep | S ang=SUBJECT munting=tiny+LINKER>small bisita=guest | P sa=in sombrero=hat niya=his .
    story.5:
      say: T gabi-gabi=every+evening | X nang=CHANGE_OF_STATE+LINKER>now | V naghahapunan=dine | P doon=there | S ang=SUBJECT munting=tiny+LINKER pihikan=gourmet:pihikan , | L2 at=and | X2 hindi=not>never | X2b pa=yet | S2 ito=it | V2 nagbabayad=pay | T2 kahit_minsan=ever>never .
      clauses: 2=main
  questions:
    - Ano ang gumagawa ng ingay? | Isang kuting. | Isang magnanakaw. | Isang daga.
    - Saan nakatulog ang bisita? | Sa sombrero ni Tom. | Sa kahon. | Sa kawali.

reports:
  title: Mga ulat
  patterns:
    naming-an-action:
      name: Pagtukoy sa kilos bilang isang bagay
      shape: V O ang pag+S ng …
      notes: action-as-noun-with(pag-) owner-after-thing
      forms:
        - gibain → paggiba
        - magsuri → pagsusuri
        - makipagtulungan → pakikipagtulungan
    formal-links:
      name: Pormal na pag-uugnay ng mga ideya
      shape:
        - dahil sa M , V S
        - alinsunod sa M , V S
      notes: formal-link-with(alinsunod_sa) formal-link-with(hinggil_sa) formal-link-with(bunsod_ng)
  sentences:
    naming-an-action.1:
      say: V aabutin=take-time+FUTURE | T ng=for-duration:ng hindi_bababa_sa=at-least dalawang=two+LINKER taon=year | S ang=SUBJECT pagsasaayos=restoration@action-as-noun-with(pag-) ng=of lumang=old+LINKER tulay=bridge .
      also:
        - V S T / S , V T
        - hindi bababa sa dalawang taon ang aabutin ng pagsasaayos ng lumang tulay.
      not: pagsasaayos > isaayos / isinaayos / magsaayos @action-as-noun-with(pag-)
    naming-an-action.2:
      say: V nagbunsod=provoke | O ng=OBJECT sunod-sunod=next:sunod-sunod>wave na=LINKER reklamo=complaint | R mula=from:mula sa=at [ mga=PLURAL ] lokal=local na=LINKER residente=resident | S ang=SUBJECT paggiba=demolition@action-as-noun-with(pag-) sa=of:sa teatro=theater .
      also:
        - V S O R / S , V O R
        - V O S R
        - nagbunsod ng sunod-sunod na reklamo mula sa lokal na mga residente ang paggiba sa teatro.
        - nagbunsod ang paggiba sa teatro ng sunod-sunod na reklamo mula sa lokal na mga residente.
        - nagbunsod ang paggiba ng teatro sa sunod-sunod na reklamo mula sa mga lokal na residente.
        - nagbunsod ng sunod-sunod na reklamo mula sa mga residente ang paggiba sa teatro.
        - nagbunsod ng sunod-sunod na reklamo mula sa mga residente na lokal ang paggiba sa teatro.
        - nagbunsod ng reklamo na sunod-sunod mula sa mga lokal na residente ang paggiba sa teatro.
        - nagbunsod ng sunod-sunod na mga reklamo mula sa lokal na residente ang paggiba sa teatro.
      not: paggiba > gibain / giba / gigibain @action-as-noun-with(pag-)
    naming-an-action.3:
      say: V nababawasan=reduce | M nang=ADVERBIAL malaki=big>substantially | E ng=ERGATIVE regular=regular na=LINKER pagsusuri=inspection@action-as-noun-with(pag-) sa=of:sa kagamitan=equipment | S ang=SUBJECT posibilidad=likelihood ng=of aksidente=accident .
      also:
        - V E (M S)
        - nababawasan nang malaki ang posibilidad ng aksidente sa regular na pagsusuri ng kagamitan.
        - sa regular na pagsusuri ng kagamitan, nababawasan nang malaki ang posibilidad ng aksidente.
        - V (M S) E
        - nababawasan nang malaki ng pagsusuri na regular sa kagamitan ang posibilidad ng aksidente.
    naming-an-action.4:
      say: V humantong=lead-to | S ang=SUBJECT pakikipagtulungan=collaboration namin=our:namin sa=with:sa unibersidad=university | P sa=to pagkatuklas=discovery@action-as-noun-with(pagka-) ng=of [ isang=INDEFINITE ] bagong=new+LINKER uri=species .
      also: V P S / S , V P
      not: pagkatuklas > matuklasan / tuklasin / tumuklas @action-as-noun-with(pagka-)
    naming-an-action.5:
      say: M lubusang=completely+LINKER | V nahiwalay=isolated:mahiwalay | S ang=SUBJECT ilang=a-few+LINKER nayon=village | Mb dahil_sa=because-of pagsuspinde=suspension@action-as-noun-with(pag-) ng=of biyahe=service-transport ng=of lantsa=ferry .
      also:
        - Mb , M V S
        - ilang nayon ang lubusang nahiwalay dahil sa pagsuspinde ng biyahe ng lantsa.
        - dahil sa pagsuspinde ng biyahe ng lantsa, ilang nayon ang lubusang nahiwalay.
    formal-links.1:
      say: M dahil=because>in-view-of@reason-with(dahil_sa) sa=OBLIQUE pinsala=damage sa_estruktura=structural , | V mananatiling=remain+FUTURE+LINKER | C sarado=closed | S ang=SUBJECT aklatan=library | T nang_walang_takdang_panahon=indefinitely .
      also: M , V C T S / V C (S T) M
    formal-links.2:
      say: V sumusulat=write | X [ po=POLITE ] | S ako=i | M hinggil=with-regard-to:hinggil@formal-link-with(hinggil_sa) sa=OBLIQUE invoice=invoice | L2 na=RELATIVE | V2 ipinadala=send | E2 ninyo=you:ninyo | T2 noong=on:noong+PAST nakaraang=last-previous+LINKER linggo=week .
      clauses: 2=in-M
      also:
        - V S M L2 V2 X E2 T2
        - V S M L2 V2 E2 X T2
        - sumusulat po ako hinggil sa ipinadala ninyo na invoice noong nakaraang linggo.
        - sumusulat po ako hinggil sa ipinadala na invoice ninyo noong nakaraang linggo.
        - sumusulat po ako hinggil sa invoice ninyo na ipinadala noong nakaraang linggo.
      not: hinggil sa > hinggil ng / hinggil ang @fixed-pair(hinggil,sa) / hinggil kay @word-for-this-sense(sa,kay)
    formal-links.3:
      say: M bunsod=owing-to:bunsod@formal-link-with(bunsod_ng) ng=of teknikal=technical na=LINKER aberya=malfunction , | V kinailangan=must+PERFECTIVE | X [ po=POLITE ] | E naming=we:namin+LINKER | Vb ipagpaliban=postpone | S ang=SUBJECT inyong=your:inyo+LINKER appointment=appointment .
      also:
        - V X E Vb S M
        - bunsod po ng teknikal na aberya, kinailangan naming ipagpaliban ang inyong appointment.
        - bunsod ng aberya na teknikal, kinailangan po naming ipagpaliban ang inyong appointment.
        - kinailangan po naming ipagpaliban ang inyong appointment bunsod ng aberya na teknikal.
      not: bunsod ng > bunsod ni @word-for-this-sense(ng,ni) / bunsod ang @fixed-pair(bunsod,ng) / ng bunsod @word-before-word(bunsod,ng)
    formal-links.4:
      say: M alinsunod=in-accordance-with:alinsunod@formal-link-with(alinsunod_sa) sa=OBLIQUE [ mga=PLURAL ] bagong=new+LINKER tuntunin=rule , | V kailangang=must+LINKER | Vb tumugon=meet-satisfy | S [ ang=SUBJECT ] lahat=all ng=of aplikante=applicant | O sa=to parehong=same+LINKER pamantayan=criterion .
      also:
        - M , V Vb O S / V Vb (S O) M
        - alinsunod sa bagong mga tuntunin, kailangang tumugon ang lahat ng aplikante sa parehong pamantayan.
        - alinsunod sa bagong tuntunin, kailangang tumugon ang lahat ng mga aplikante sa parehong pamantayan.
        - M , S , V Vb O
        - alinsunod sa bagong tuntunin, kailangang tumugon ang lahat ng aplikante sa parehong mga pamantayan.
      not: alinsunod sa > alinsunod ng / alinsunod ang @fixed-pair(alinsunod,sa) / alinsunod kay @word-for-this-sense(sa,kay)
    formal-links.5:
      say: M pagdating=in-terms-of:pagdating@fixed-expression(pagdating_sa) sa=OBLIQUE gastos=cost-noun , | C@no-verb-be napakaliit=negligible | S ng=of pagkakaiba=difference ng=of>between dalawang=two+LINKER opsiyon=option .
      also: C S M
    story.1:
      say: V ipinakita=show | E ng=ERGATIVE ulat=report ni=of:ni Nina=nina | L2 na=that-clause | V2 nakapipinsala=detrimental | R2 sa=to mga=PLURAL bubuyog=bee ng=of bayan=town | S2 ang=SUBJECT pag-aalis=removal ng=of mga=PLURAL ligaw=wild na=LINKER halaman=vegetation .
      clauses: 2=O
    story.2:
      say: M dahil_sa=in-view-of mga=PLURAL resultang=result+LINKER ito=this , | V inirerekomenda=recommend | E ko=i | X po=POLITE | S ang=SUBJECT paglikha=create+VERBAL_NOUN ng=of isang=INDEFINITE parang=meadow | L2 kung_saan=where-link>where | V2 maaaring=can:maaari+LINKER | V2b yumabong=flourish | S2 ang=SUBJECT mga=PLURAL ligaw_na_bulaklak=wildflower .
      clauses: 2=in-S
    story.3:
      say: M bunsod=owing-to:bunsod ng=of mga=PLURAL limitasyong=constraint+LINKER pinansiyal=financial , | V nakapag-alok=can+offer | X lamang=only:lamang | S ang=SUBJECT bayan=town | O ng=OBJECT premyo=prize para=for:para sa=to harding=garden+LINKER may=with:may pinakamaraming=most+many+LINKER bubuyog=bee .
    story.4:
      say: T pagkatapos=after ng=of sistematikong=methodical+LINKER pagsusuri=inspection sa=of:sa apatnapung=forty+LINKER hardin=garden , | V inianunsiyo=announce | E ng=ERGATIVE mga=PLURAL hurado=judge-contest | S ang=SUBJECT kanilang=their:kanila+LINKER desisyon=decision .
    story.5:
      say: S@topic-first ang=SUBJECT nanalo=winner | L ay=TOPIC | C si=DEFINITE Omar=omar , | L2 na=RELATIVE | V2 nakalimot=forget:makalimot | X2 lang=simply | V2b magtabas=cut:magtabas | O2 ng=OBJECT damo=grass | T2 mula=since pa=yet noong=on:noong+PAST Abril=april .
      clauses: 2=in-C
  questions:
    - Bakit hindi lumikha ng parang ang bayan? | Kulang ito sa pera. | Kulang ito sa lupa. | Pinagdudahan nito ang ulat.
    - Bakit nanalo si Omar? | Hindi siya nagtabas ng damo. | Nagtanim siya ng mga rosas. | Bumili siya ng mga bubuyog.

careful-claims:
  title: Maiingat na pahayag
  patterns:
    tendencies-and-appearances:
      name: Paglalarawan ng karaniwang nangyayari at ng tila totoo
      shape:
        - karaniwang V S
        - tila V S
      notes: tendency-with(karaniwan) seeming-with(tila)
    partial-denial:
      name: Pagtanggi sa isang bahagi lang ng ideya
      shape:
        - hindi laging C S
        - hindi lahat ng S ay C
        - hindi naman sa C S
      notes: partial-denial-with(hindi_laging) partial-denial-with(hindi_lahat) partial-denial-with(hindi_naman_sa)
  sentences:
    tendencies-and-appearances.1:
      say: T karaniwang=usually+LINKER>tend@tendency-with(karaniwan) | V dumaranas=suffer | O ng=OBJECT sakit=pain ng=of likod=back-body at=and pagkapagod=fatigue | S ang=SUBJECT mga=PLURAL taong=person+LINKER>people laging_nakaupo=sedentary sa=at trabaho=job .
      also:
        - T V S O / S , T V O
        - karaniwang dumaranas ng pagkapagod at sakit ng likod ang mga taong laging nakaupo sa trabaho.
        - karaniwang dumaranas ang mga taong laging nakaupo sa trabaho ng pagkapagod at sakit ng likod.
      not: karaniwang dumaranas > dumaranas karaniwang @frequency-before-verb / karaniwang pagdanas @present-for-habit / karaniwang sa dumaranas @word-not-needed(sa)
    tendencies-and-appearances.2:
      say: X tila=seem:tila@seeming-with(tila) | V naiibsan=alleviate | E ng=ERGATIVE bagong=new+LINKER gamot=medicine | S ang=SUBJECT sakit=pain | L2 nang=ADVERBIAL>without | X2 hindi=not>without | V2 nagdudulot=cause | O2 ng=OBJECT malubhang=serious:malubha+LINKER side_effect=side-effect .
      not: tila naiibsan > naiibsan tila @particle-first(tila) / tumitila naiibsan @word-never-changes(tila) / tila sa naiibsan @word-not-needed(sa)
    tendencies-and-appearances.3:
      say: T karaniwan=usually>tend@tendency-with(karaniwan) | S akong=i+LINKER | V nagtitiwala=trust | O sa=in kutob=intuition [ ko=my ] | L2 kapag=when-link | V2 kailangan=must | E2 kong=i+LINKER | V2b magpasya=decide | M2 nang=ADVERBIAL mabilis=quickly .
      also:
        - L2 V2 E2 V2b M2 , T S V O
        - karaniwan akong nagtitiwala sa kutob ko kapag kailangan kong mabilis magpasya.
        - kapag kailangan kong mabilis magpasya, karaniwan akong nagtitiwala sa kutob ko.
    tendencies-and-appearances.4:
      say: X tila=seem:tila@seeming-with(tila) | V inilalarawan=portray | E ng=ERGATIVE pintang=painting+LINKER ito=this | S ang=SUBJECT [ isang=INDEFINITE ] pamilya=family ng=of [ mga=PLURAL ] magsasaka=peasant | L2 na=RELATIVE | V2 pauwi=return:pauwi | P2 mula=from:mula [ sa=at ] bukid=field .
      clauses: 2=in-S
      also:
        - tila isang pamilya ng mga magsasaka na pauwi mula sa bukid ang inilalarawan ng pintang ito.
        - isang pamilya ng mga magsasaka na pauwi mula sa bukid ang tila inilalarawan ng pintang ito.
      not: tila inilalarawan > inilalarawan tila @particle-first(tila) / tumitila inilalarawan @word-never-changes(tila) / tila sa inilalarawan @word-not-needed(sa)
    tendencies-and-appearances.5:
      say: X mas=more malamang=likely@tendency-with(mas_malamang) [ na=LINKER ] | V mangarap_nang_gising=daydream | S ang=SUBJECT [ mga=PLURAL ] estudyante=student | L2 kapag=when-link | C2 mahaba=long at=and paulit-ulit=monotonous | S2 ang=SUBJECT [ mga=PLURAL ] aralin=lesson .
      also:
        - L2 C2 S2 , X V S
        - mas malamang na mangarap nang gising ang mga estudyante kapag paulit-ulit at mahaba ang mga aralin.
        - kapag paulit-ulit at mahaba ang mga aralin, mas malamang na mangarap nang gising ang mga estudyante.
    partial-denial.1:
      say: X hindi=not@partial-denial-with(hindi_laging) | Xb [ naman=SOFTENER ] | Xc laging=always+LINKER>necessarily | C mas=more matibay=durable | S ang=SUBJECT mamahaling=expensive:mamahalin+LINKER materyales=material | M [ kaysa=than ] sa=OBLIQUE mura=cheap .
      also: X Xb Xc C M S
      not: hindi naman laging > naman hindi laging @particle-second(naman) / wala naman laging / huwag naman laging @partial-denial-with(hindi_laging)
    partial-denial.2:
      say: X hindi=not [ naman=SOFTENER ] sa=that-clause:sa@partial-denial-with(hindi_naman_sa) | C mapagduda=cynical | S ako=i ; | V2 kailangan=need | E2 ko=i | X2@clitic-cluster lang=simply | O2 ng=OBJECT kapani-paniwalang=credible+LINKER ebidensiya=evidence .
      clauses: 2=main
      also:
        - V2 E2 X2 O2 ; X C S
        - hindi sa mapagduda ako; kailangan ko lang naman ng kapani-paniwalang ebidensiya.
        - hindi naman ako mapagduda; kailangan ko lang ng kapani-paniwalang ebidensiya.
      not: hindi naman sa > wala naman sa / hindi naman ng / hindi naman kay @fixed-expression(hindi_naman_sa)
    partial-denial.3:
      say: X@negation-before-denied hindi=not@partial-denial-with(hindi_lahat) | S lahat=everything | L2 ng=of | M2 legal=legally na=LINKER | V2 magagawa=can+do | E2 ng=ERGATIVE [ isang=INDEFINITE ] kompanya=company | L ay=TOPIC | C etikal=ethical .
      clauses: 2=in-S
      also:
        - hindi lahat ng magagawa ng isang kompanya na legal ay etikal.
        - X S L2 M2 V2 E2 , C ~L
      not: hindi lahat > wala lahat / huwag lahat @partial-denial-with(hindi_lahat) / lahat hindi @word-before-word(hindi,lahat)
    partial-denial.4:
      say: X hindi=not | S kami=we:kami | M lubos=entirely@partial-denial-with(hindi_lubos) na=LINKER | C kumbinsido=convinced | L2 na=that-clause | V2 nananaig=outweigh | S2 ang=SUBJECT [ mga=PLURAL ] pakinabang=advantage | O2 sa=over:sa [ mga=PLURAL ] disbentaha=drawback .
      clauses: 2=O
      also: X S M C L2 V2 O2 S2
    partial-denial.5:
      say: S@topic-first ang=SUBJECT [ mga=PLURAL ] pinakamaalam=most+knowledgeable na=LINKER eksperto=expert | L ay=TOPIC | X hindi=not laging=always+LINKER@partial-denial-with(hindi_laging) | C pinakamahusay=most+good:mahusay na=LINKER guro=teacher .
      also:
        - X C S ~L
        - ang pinakamaalam na mga eksperto ay hindi laging pinakamahusay na guro.
        - hindi laging pinakamahusay na guro ang pinakamaalam na mga eksperto.
        - X S L C
        - hindi laging mga pinakamaalam na eksperto ang pinakamahusay na guro.
        - ang mga eksperto na pinakamaalam ay hindi laging pinakamahusay na guro.
        - hindi laging pinakamahusay na guro ang mga eksperto na pinakamaalam.
        - ang mga pinakamaalam na eksperto ay hindi laging guro na pinakamahusay.
    story.1:
      say: M kabadong=apprehensive+LINKER | V hiningi=ask-for>ask-request | E ni=ERGATIVE Leo=leo | R kay=from:kay Sara=sara | S ang=SUBJECT tapat=candid nitong=her:nito+LINKER opinyon=opinion sa=on unang=first+LINKER kabanata=chapter ng=of nobela=novel niya=his .
    story.2:
      say: X hindi=not naman=SOFTENER sa=that-clause:sa | C pangit=bad:pangit | S ang=SUBJECT kabanata=chapter , | L2 pero=but | X2 madalas=often>tend na=LINKER | C2 sobrang=terribly+LINKER sarkastiko=sarcastic | S2 ang=SUBJECT bida=heroine:bida mo=your .
      clauses: 2=main
    story.3:
      say: X hindi=not | Xb naman=SOFTENER | Xc laging=always+LINKER>necessarily | C kapintasan=flaw | S iyon=that , | L2 dahil=because | V2 nagliligtas=save | X2 din=also | S2 siya=she | O2 ng=OBJECT buhay=life | T2 araw-araw=every+day .
    story.4:
      say: V nagpatuloy=continue | S si=SUBJECT Sara=sara | O sa=in pagbabasa=read+VERBAL_NOUN | L2 at=and | V2 natuklasan=discover | E2 niyang=she+LINKER | S3@topic-first ang=SUBJECT bida=heroine:bida ay=TOPIC | V3 may=have:may | O3 makakalimuting=forgetful+LINKER asawa=husband na=LINKER may=with:may gitara=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X@comment-first kung_iisipin=on-reflection , | Xb tila=seem:tila | C napakamapagmasid=very+perceptive | S niyang=she+LINKER | Cb babae=woman na=LINKER napakahaba=very+long>immense ng=of pasensiya=patience .
  questions:
    - Ano ang pinuna ni Sara noong una? | Ang pagiging sarkastiko ng bida. | Ang mabagal na takbo ng kuwento. | Ang mahahabang paglalarawan.
    - Bakit nagbago ang isip ni Sara? | Nakilala niya ang sarili niya. | Isinulat ulit ni Leo ang kabanata. | Pinuri ni Omar ang libro.

negotiating:
  title: Pakikipagkasundo
  patterns:
    setting-terms:
      name: Pagtatakda ng mga kondisyon ng kasunduan
      shape:
        - V S sa kondisyong V S
        - V S basta't V S
      notes: provided-with(sa_kondisyong) provided-with(basta't)
    taking-precautions:
      name: Paghahanda sa posibleng aberya
      shape:
        - V S sakaling V S
        - V S ; kung hindi , V S
      notes: in-case-with(sakaling) otherwise-with(kung_hindi)
  sentences:
    setting-terms.1:
      say: V pipirmahan=sign+FUTURE | X [ po=POLITE ] | E namin=we:namin | S ang=SUBJECT kontrata=contract | L2 sa_kondisyong=on-condition-that@provided-with(sa_kondisyong) | V2 aayusin=repair+FUTURE | E2 ninyo=you:ninyo | S2 ang=SUBJECT mga_tubo=plumbing .
      also: L2 V2 E2 S2 , V X E S / V E S L2 V2 X E2 S2
      not: aayusin ninyo > aayusin kayo @word-for-this-sense(ninyo,kayo) / mag-aayos ninyo @object-voice / sa aayusin ninyo @word-not-needed(sa)
    setting-terms.2:
      say: V makikipagpalit=swap+FUTURE | S ako=i | O ng=OBJECT shift=shift | R sa=with:sa iyo=you , | L2 basta't=provided-that@provided-with(basta't) | V2 sasabihan=tell:sabihan+FUTURE | E2 mo=you | X2@clitic-cluster muna=first-adv>beforehand | S2 ang=SUBJECT manager=manager .
      also: V S R O , L2 V2 E2 X2 S2 / L2 V2 E2 X2 S2 , V S (O R)
      not: basta't sasabihan mo muna > basta't sasabihan muna mo @word-before-word(mo,muna) / sasabihan basta't mo muna @linker-first / basta't sasabihan ka muna @word-for-this-sense(mo,ka)
    setting-terms.3:
      say: V maaaring=may-allowed:maaari+LINKER | Vb pumasok=enter | P sa=into:sa laboratoryo=laboratory | S ang=SUBJECT mga=PLURAL bisita=visitor | L2 sa_kondisyong=on-condition-that@provided-with(sa_kondisyong) | V2 susunod=comply+FUTURE | S2 [ sila=they ] | O2 sa=to [ mga=PLURAL ] tuntuning=rule+LINKER pangkaligtasan=safety:pangkaligtasan .
      also: V Vb S P L2 V2 S2 O2 / L2 V2 S2 O2 , V Vb (P S)
    setting-terms.4:
      say: V ipinamana=bequeath | E niya=she | S ang=SUBJECT bahay=house [ niya=her ] | R sa=to bayan=town | L2 sa_kondisyong=on-condition-that@provided-with(sa_kondisyong) | V2 magiging=become+FUTURE | C2 aklatan=library | S2 [ ito=it ] .
      also: V E R S L2 V2 C2 S2 / L2 V2 C2 S2 , V E (S R)
      not: magiging aklatan > naging aklatan @tense-matches-time / aklatan magiging @complement-after-verb / magiging ng aklatan @word-not-needed(ng)
    setting-terms.5:
      say: V popondohan=finance-verb+FUTURE | E ng=ERGATIVE bangko=bank | S ang=SUBJECT proyekto=project , | L2 basta't=provided-that@provided-with(basta't) | C2 [ isang=INDEFINITE ] bihasang=experienced+LINKER inhinyero=engineer | S2 ang=SUBJECT mangangasiwa=oversee+FUTURE | O2 [ rito=it ] .
      also:
        - L2 C2 S2 O2 , V E S
        - popondohan ng bangko ang proyekto, basta't mangangasiwa rito ang isang bihasang inhinyero.
        - basta't mangangasiwa rito ang isang bihasang inhinyero, popondohan ng bangko ang proyekto.
        - V S E , L2 C2 S2 O2
    taking-precautions.1:
      say: V magtabi=keep+IMPERATIVE | S [ kayo=you:kayo ] | O ng=OBJECT kopya=copy ng=of kasunduan=agreement | L2 sakaling=in-case+LINKER@in-case-with(sakaling) | V2 magbago_ng_isip=change-mind | S2 ang=SUBJECT kontratista=contractor .
      also: L2 V2 S2 , V S O
      not: sakaling > sakaling ng @word-not-needed(ng) / sa kaso / kaysa @in-case-with(sakaling)
    taking-precautions.2:
      say: V kailangan=must | E nating=we:natin+LINKER | Vb kumpirmahin=confirm | S ang=SUBJECT reserbasyon=booking | T ngayon=today ; | L2 kung=if>otherwise hindi=not>otherwise@otherwise-with(kung_hindi) , | V2 mawawala=disappear+FUTURE>forfeit | S2 ang=SUBJECT deposito=deposit [ natin=our:natin ] .
      clauses: 2=main
      also:
        - (V E Vb T S / T , V E Vb S) ; L2 , V2 S2
        - V E T Vb S ; L2 , V2 S2
      not: kung hindi > kung huwag / hindi kung / kaysa hindi @otherwise-with(kung_hindi)
    taking-precautions.3:
      say: V nagdala=bring | S ako=i | O ng=OBJECT ilang=a-few+LINKER sampol=sample | L2 sakaling=in-case+LINKER@in-case-with(sakaling) | V2 gustong=want+LINKER | V2b paghambingin=compare | E2 ng=ERGATIVE mga=PLURAL kliyente=client | S2 ang=SUBJECT [ mga=PLURAL ] kulay=color .
      also: L2 V2 V2b E2 S2 , V S O
    taking-precautions.4:
      say: V kailangan=must | E mong=you+LINKER | Vb tumawad=haggle | P sa=at palengkeng=market+LINKER ito=this ; | L2 kung=if>otherwise hindi=not>otherwise@otherwise-with(kung_hindi) , | C2 doble=twice:doble | S2 ang=SUBJECT babayaran=pay:bayaran+FUTURE | E2 [ mo=you ] .
      clauses: 2=main
      also:
        - P , V E Vb ; L2 , C2 S2 E2
        - kailangan mong tumawad sa palengkeng ito; kung hindi, babayaran mo ang doble.
      not: kung hindi > kung huwag / hindi kung / kaysa hindi @otherwise-with(kung_hindi)
    taking-precautions.5:
      say: V pakilahad=please+formulate | X [ po=POLITE ] | M nang=ADVERBIAL malinaw=clearly | S ang=SUBJECT [ mga=PLURAL ] pangangailangan=requirement ninyo=your:ninyo ; | L2 kung=if>otherwise hindi=not>otherwise@otherwise-with(kung_hindi) , | V2 magkakaroon=exist:magkaroon+FUTURE | O2 ng=OBJECT di-pagkakaunawaan=misunderstanding | T2 sa=from:sa simula=outset [ pa=yet lang=only ] .
      clauses: 2=main
      also:
        - V X (M S) ; L2 , (V2 O2 T2 / T2 V2 O2)
        - pakilahad po nang malinaw ang pangangailangan ninyo; kung hindi, magkakaroon ng mga di-pagkakaunawaan sa simula pa lang.
    story.1:
      say: V gustong=want+LINKER | Vb upahan=rent-verb:upahan | E ni=ERGATIVE Mia=mia | S ang=SUBJECT bakanteng=empty:bakante+LINKER talyer=workshop ni=of:ni Ginoong_Silva=mr-silva | L2 pero=but | V2 nangamba=fear-verb | S2 siyang=she+LINKER | X3 baka=may | C3 napakamahal=prohibitive | S3 ng=of upa=rent-noun>price .
      clauses: 2=main 3=O2
    story.2:
      say: V naghanda=prepare | S siya=she | O ng=OBJECT mabusising=elaborate+LINKER talumpati=speech | L2 sakaling=in-case+LINKER | V2 kailanganin=must:kailanganin | E2 niyang=she+LINKER | V2b makipagtawaran=haggle:makipagtawaran | R2 dito=he:dito .
    story.3:
      say: V puwede=may-allowed | E mo=you | S itong=it+LINKER | Vb gamitin=use | M nang_libre=for-free , | L2 sa_kondisyong=on-condition-that | V2 iinom=drink+FUTURE | S2 ka=you | O2 ng=OBJECT tsaa=tea | M2 kasama=with ko=i | T2 tuwing=every:tuwing Linggo=sunday .
    story.4:
      say: V hayaan=let:hayaan+IMPERATIVE | X po=POLITE | E ninyong=you:ninyo+LINKER | C2 ako=i | S2 ang=SUBJECT magdala=bring | O2 ng=OBJECT cake=cake ; | L3 kung_hindi=otherwise , | X3 hindi=not | E3 ko=i | V3 matatanggap=can+accept | S3 ang=SUBJECT alok=offer-noun ninyo=your:ninyo .
      clauses: 2=O 3=main
    story.5:
      say: S@topic-first ang=SUBJECT pag-inom=drink+VERBAL_NOUN nila=their ng=of tsaa=tea tuwing=every:tuwing Linggo=sunday | L ay=TOPIC | V naging=become | C tanging=only-adj+LINKER usapan=appointment:usapan | L2 kung_saan=where-link | X2 hindi_kailanman=never | V2 nahuli=late:mahuli | S2 si=SUBJECT Mia=mia .
      clauses: 2=in-C
  questions:
    - Ano ang gustong kapalit ni Ginoong Silva? | Makakasama tuwing Linggo. | Tulong sa hardin. | Maliit na upa.
    - Ano ang iginiit ni Mia? | Ang pagdadala ng cake. | Ang pagpipintura ng mga dingding. | Ang pagpirma ng kontrata.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Mga pangyayaring agad na nagkasunod
      shape: ka+V pa lang E nang V S
      notes: as-soon-as-with(pa_lang) when-with(nang)
      forms:
        - sumakay → kasasakay
        - dumating → kararating
        - bumili → kabibili
    not-until-then:
      name: Pagdidiin na noon lang nangyari
      shape:
        - nang V S , saka lang V S
        - hindi V S hangga't hindi …
      notes: only-after-with(saka_lang) until-with(hangga't_hindi)
  sentences:
    instant-succession.1:
      say: V kasasakay=take-transport+just>climb | X [ pa=yet>no-sooner ] lang=only>no-sooner@as-soon-as-with(pa_lang) | E namin=we:namin | P sa=into:sa bangka=canoe | L2 nang=when-link:nang>than | V2 magsimula=begin | S2 itong=it+LINKER | V2b lumubog=sink-verb .
      not: pa lang namin > lang pa namin @word-before-word(pa,lang) / pa lang amin @word-for-this-sense(namin,amin) / pa lang natin @inclusive-we(natin,namin)
    instant-succession.2:
      say: V kararating=arrive+just>reach | X [ pa=yet>no-sooner ] lang=only>no-sooner@as-soon-as-with(pa_lang) | E ng=ERGATIVE bagyo=storm | P sa=at bayan=town | L2 nang=when-link:nang>than | V2 magsimulang=begin+LINKER | V2b umandap-andap=flicker | S2 ang=SUBJECT [ mga=PLURAL ] ilaw=light-lamp .
      also: V X P E L2 V2 V2b S2
    instant-succession.3:
      say: V kabubukas=open:magbukas+just | E ko=i | X [ pa=yet>hardly ] lang=only>hardly@as-soon-as-with(pa_lang) | O ng=OBJECT tarangkahan=gate | L2 nang=when-link:nang | V2 sugurin=attack | S2 ako=i | E2 ng=ERGATIVE [ isang=INDEFINITE ] mabangis=ferocious na=LINKER gansa=goose .
      also: kabubukas ko pa lang ng tarangkahan nang sugurin ako ng isang gansa na mabangis.
      not: kabubukas ko pa lang > kabubukas pa lang ko @word-before-word(ko,pa) / kabubukas ko lang pa @word-before-word(pa,lang) / pa lang kabubukas ko @particle-second(pa_lang)
    instant-succession.4:
      say: V kabibili=buy+just | X [ pa=yet>no-sooner ] lang=only>no-sooner@as-soon-as-with(pa_lang) | E nila=they | O ng=OBJECT [ mga=PLURAL ] sapi=share-stock | L2 nang=when-link:nang>than | V2 bumagsak=plummet | S2 ang=SUBJECT presyo=price .
      not: nang bumagsak > kaysa bumagsak / kailan bumagsak / sa bumagsak @when-with(nang)
    instant-succession.5:
      say: V kalalagay=put:maglagay+just | X [ pa=yet>barely ] lang=only>barely@as-soon-as-with(pa_lang) | E ni=ERGATIVE Tom=tom | O ng=OBJECT isda=fish | P sa=on mesa=table | L2 nang=when-link:nang | V2 sunggaban=pounce | S2 [ ito=it ] | E2 ng=ERGATIVE pusa=cat .
      also:
        - V X E P O L2 V2 S2 E2
        - V X E (O P) L2 V2 E2 S2
    not-until-then.1:
      say: L2 nang=when-link:nang>after | V2 makabayad=pay:makabayad | X2 [ na=already ] | S2 ako=i , | T saka=then:saka@only-after-with(saka_lang) | E ko=i | X [ lang=only ] | V@verb-after-clitics napagtanto=realize | L3 kung=whether | M3 gaano=how:gaano | S3 ako=i | C3 kadaling=easy+LINKER>naive maloko=cheat-swindle:maloko>naive .
      clauses: 3=O
      also:
        - T E X V L3 M3 S3 C3 L2 V2 X2 S2
        - L2 V2 X S2 , T E V L3 M3 S3 C3
        - V E X L3 M3 S3 C3 L2 V2 X2 S2 ~T
      not: saka ko lang > saka lang ko @word-before-word(ko,lang) / lang saka ko @particle-second(lang) / saka akin lang @word-for-this-sense(ko,akin)
    not-until-then.2:
      say: L2 nang=when-link:nang>until | V2 mahawi=clear-disperse | S2 ang=SUBJECT hamog=fog , | T saka=then:saka@only-after-with(saka_lang) | X [ lang=only ] | E namin=we:namin | V@verb-after-clitics nakita=see | S ang=SUBJECT hugis=silhouette ng=of kastilyo=castle .
      also:
        - T X E V S L2 V2 S2
        - L2 V2 X S2 , T E V S / L2 V2 S2 , T E X V S
        - V X E S L2 V2 S2 ~T
      not: saka lang namin nakita > lang saka namin nakita @particle-second(lang) / saka lang kami nakita @word-for-this-sense(namin,kami) / saka lang nakita namin @clitic-second
    not-until-then.3:
      say: T pagkatapos=after ng=of mahabang=long+LINKER imbestigasyon=investigation , | Tb saka=then:saka@only-after-with(saka_lang) lang=only | V@verb-after-focus inamin=admit | E ng=ERGATIVE direktor=director | L2 na=that-clause | V2 tumanggap=accept:tumanggap>take | S2 siya=he | O2 ng=OBJECT suhol=bribe .
      clauses: 2=O
      also:
        - Tb V E L2 V2 S2 O2 T
        - pagkatapos lang ng mahabang imbestigasyon, saka inamin ng direktor na tumanggap siya ng suhol.
        - pagkatapos lang ng mahabang imbestigasyon inamin ng direktor na tumanggap siya ng suhol.
        - pagkatapos ng mahabang imbestigasyon, saka inamin ng direktor na tumanggap siya ng suhol.
        - inamin lang ng direktor na tumanggap siya ng suhol pagkatapos ng mahabang imbestigasyon.
    not-until-then.4:
      say: X hindi=not | V sisibol=sprout+FUTURE | S ang=SUBJECT mga=PLURAL binhing=seed+LINKER ito=this | L2 hangga't=until:hangga't@until-with(hangga't_hindi) | X2 hindi=not | C2 sapat=enough | S2 ang=SUBJECT init=warm:init ng=of lupa=soil .
      also: L2 X2 C2 S2 , X V S
      not: hangga't hindi > hangga't wala / hangga't huwag @until-with(hangga't_hindi) / hindi hangga't @linker-first
    not-until-then.5:
      say: L2 kapag=when-link | V2 nakarating=reach | X2 [ na=already ] | S2 kayo=you-plural | P2 sa=at tuktok=summit , | T saka=then:saka@only-after-with(saka_lang) | X [ lang=only ] | E ninyo=you-plural | V@verb-after-clitics makikita=see+FUTURE | S ang=SUBJECT buong=whole+LINKER tanawin=panorama .
      also:
        - T (X E) V S L2 V2 X2 S2 P2 / L2 V2 X2 S2 P2 , T E X V S
        - L2 V2 X S2 P2 , T E V S / L2 X V2 X2 S2 P2 , T E V S
        - V X E S L2 V2 X2 S2 P2 ~T
    story.1:
      say: V kararating=arrive+just>reach | X pa_lang=no-sooner | E ni=ERGATIVE Leo=leo | P sa=at tulay=bridge | L2 nang=when-link:nang>than | V2 makakita=see:makakita | S2 siya=he | O2 ng=OBJECT maliit=small na=LINKER kamay=hand | P2 sa=in ilog=river .
    story.2:
      say: M agad=immediately>instinctively | S siyang=he+LINKER | V lumusong=plunge | P sa=into:sa napakalamig=icy na=LINKER tubig=water | L2 at=and | M2 buong_lakas=fiercely na=LINKER | V2 lumaban=fight | O2 sa=against:sa agos=current-water .
      clauses: 2=main
    story.3:
      say: L2 nang=when-link:nang>after | V2 makalangoy=swim:makalangoy | X2 na=already | S2 siya=he | P2 pabalik=back , | T saka=then:saka | X lang=only | E niya=he | V@verb-after-clitics napansin=notice | L3 na=that-clause | C3 malaking=large+LINKER manika=doll | X3 pala=EMPHASIS | S3 ang=SUBJECT sinagip=rescue | E3 niya=he .
      clauses: 3=O
    story.4:
      say: V mukhang=seem+LINKER | C katawa-tawa=ludicrous | S ang=SUBJECT sitwasyon=situation | L2 hanggang=until sa=to | M2 umiiyak=cry>tear na=LINKER | V2 tumakbo=run | P2 patungo_sa=toward kanya=he | S2 ang=SUBJECT maliit=small na=LINKER anak=daughter:anak ni=of:ni Sara=sara .
    story.5:
      say: T maghapon=all+day:maghapon | X na=already | E niyang=she+LINKER | V@verb-after-clitics hinahanap=search:hanapin | S ang=SUBJECT manikang=doll+LINKER iyan=that:iyan , | L2 kaya=so | C2 ikaw=you | X2 na=CHANGE_OF_STATE | T2 ngayon=now | S2 ang=SUBJECT bayani=hero-brave>hero niya=her .
      clauses: 2=main
  questions:
    - Ano ang iniahon ni Leo mula sa ilog? | Isang manika. | Isang bata. | Isang aso.
    - Sino ang pinakanatuwa sa pagsagip? | Ang anak ni Sara. | Ang kapatid ni Tom. | Ang boss ni Mia.

likeness:
  title: Pagkakatulad
  patterns:
    imagined-likeness:
      name: Paghahambing sa bagay na nasa isip lang
      shape: V S na para bang …
      notes: as-if-with(na_para_bang) fixed-expression(para_bang)
    drawing-a-parallel:
      name: Paghahalintulad
      shape: kung paanong V S , V din S
      notes: just-as-with(kung_paanong) parallel-halves particle-second(din)
  sentences:
    imagined-likeness.1:
      say: V nakikipag-usap=talk | S siya=he | R sa=to mga=PLURAL katrabaho=colleague [ niya=his ] | L2 [ na=LINKER ] para=as-if:para@as-if-with(para_bang) bang=as-if+PART | C2 [ mga=PLURAL ] tauhan=subordinate niya=his | S2 sila=they .
      not: para bang > bang para / para kung / para kay @fixed-expression(para_bang)
    imagined-likeness.2:
      say: M mayabang=smugly | S siyang=she+LINKER | V ngumiti=smile , | L2 [ na=LINKER ] para_bang=as-if@as-if-with(para_bang) | V2 alam=know | X2 [ na=already ] | E2 niya=she | S2 ang=SUBJECT sagot=answer-noun | T2 mula=from:mula [ sa=at ] simula=beginning .
      also:
        - M S V , L2 (V2 (X2 E2) (S2 T2) / T2 V2 X2 E2 S2)
        - V S M , L2 V2 X2 E2 (S2 T2)
    imagined-likeness.3:
      say: M bakit=why | S ka=you | V nakatingin=look:nakatingin | R sa=at akin=i | L2 [ na=LINKER ] para=as-if:para@as-if-with(para_bang) bang=as-if+PART | V2 may=exist>something nasabi=say:masabi | S2 akong=i+LINKER | O2 nakakasakit=insensitive ?
      also: M (V S R / S R V) L2 V2 S2 O2
      not: para bang > bang para / para kung / para kay @fixed-expression(para_bang)
    imagined-likeness.4:
      say: V dumadagundong=rumble | S ang=SUBJECT lumang=old+LINKER washing_machine=washing-machine | L2 [ na=LINKER ] para_bang=as-if@as-if-with(para_bang) | V2 may=exist | O2@existing-thing-after-verb tren=train | L3 na=RELATIVE | V3 dumaraan=pass | P3 sa=through:sa kusina=kitchen .
      clauses: 3=in-O2
      also:
        - V S L2 V2 V3 L3 O2 P3
        - V S L2 V2 V3 P3 L3 O2
    imagined-likeness.5:
      say: V gumagamit=use:gumamit | S tayo=we:tayo | O ng=OBJECT tubig=water | L2 [ na=LINKER ] para=as-if:para@as-if-with(para_bang) bang=as-if+PART | C2 walang_hanggan=limitless | S2 ang=SUBJECT likas_na_yaman=resource ng=of planeta=planet natin=our:natin .
      not: para bang > bang para / para kung / para kay @fixed-expression(para_bang)
    drawing-a-parallel.1:
      say: L2 kung_paanong=just-as@just-as-with(kung_paanong) | V2 kailangan=need | E2 ng=ERGATIVE mananakbo=runner | S2 ang=SUBJECT resistensiya=stamina , | V kailangan=need | X [ din=also>thus ] | E ng=ERGATIVE manunulat=writer | S ang=SUBJECT tiyaga=patience:tiyaga .
      also:
        - V X E S , L2 V2 E2 S2
        - kung paanong resistensiya ang kailangan ng mananakbo, tiyaga din ang kailangan ng manunulat.
        - kung paanong kailangan ng mananakbo ang resistensiya, tiyaga din ang kailangan ng manunulat.
      not: kung_paanong > kung gaanong / kung saang / kung sinong @just-as-with(kung_paanong)
    drawing-a-parallel.2:
      say: L2 kung_paanong=just-as@just-as-with(kung_paanong) | V2 nakapupukaw=can+evoke | O2 ng=OBJECT [ mga=PLURAL ] alaala=memory-recollection | S2 ang=SUBJECT kanta=song , | C gayon=thus@stand-in-word(gayon) | X din=also | S ang=SUBJECT pamilyar=familiar na=LINKER amoy=smell-noun .
      also:
        - L2 V2 S2 O2 , C X S
        - kung paanong nakapupukaw ng mga alaala ang kanta, gayon din ang amoy na pamilyar.
        - kung paanong nakapupukaw ang kanta ng mga alaala, gayon din ang amoy na pamilyar.
      not: gayon din > din gayon @particle-second(din) / ngayon din @word-for-this-sense(gayon,ngayon) / kaysa din @stand-in-word(gayon)
    drawing-a-parallel.3:
      say: L2 kung_paanong=just-as@just-as-with(kung_paanong) | V2 pinahihina=weaken | E2 ng=ERGATIVE [ mga=PLURAL ] parasito=parasite | S2 ang=SUBJECT puno=tree , | V pinahihina=weaken | X [ rin=also>thus ] | E ng=ERGATIVE panlilinlang=deceit | S ang=SUBJECT pagkakaibigan=friendship .
      also:
        - V X E S , L2 V2 E2 S2
        - kung paanong pinahihina ng parasito ang mga puno, pinahihina rin ng panlilinlang ang pagkakaibigan.
    drawing-a-parallel.4:
      say: L2 kung_paanong=just-as@just-as-with(kung_paanong) | V2 natuto=learn | S2 ako=i | R2 sa=from:sa hinalinhan=predecessor ko=my , | V matututo=learn+FUTURE | X [ rin=also>thus ] | S kayo=you:kayo | R sa=from:sa akin=i .
      also: V X S R , L2 V2 S2 R2 / L2 V2 S2 R2 , R X S V
      not: matututo rin kayo > rin matututo kayo @particle-second(rin) / matututo rin ninyo @word-for-this-sense(kayo,ninyo) / pagkatuto rin kayo @form-needed(FUTURE)
    drawing-a-parallel.5:
      say: V umaasa=rely | S ang=SUBJECT [ mga=PLURAL ] bata=child | R sa=on [ mga=PLURAL ] magulang=parent [ nila=their ] | M para=for:para sa=to kapanatagan=reassurance , | L2 kung_paanong=just-as@just-as-with(kung_paanong) | V2 umaasa=rely | S2 ang=SUBJECT [ mga=PLURAL ] halaman=plant | R2 sa=on liwanag=light .
      also: V (S R) M , L2 V2 (S2 R2) / L2 V2 (S2 R2) , V (S R) M
    story.1:
      say: V tumitig=stare | S ang=SUBJECT bagong=new+LINKER aprendis=apprentice ni=of:ni Tom=tom | O sa=at nasunog=burn:masunog niyang=her+LINKER sarsa=sauce | L2 na=LINKER para_bang=as-if | V2 gumuho=end-verb:gumuho | X2 na=already | S2 ang=SUBJECT mundo=world .
    story.2:
      say: L2 kung_paanong=just-as | V2 natututong=learn+LINKER | V2b maglakad=walk | S2 ang=SUBJECT bata=child | M2 sa=by:sa pagkadapa=fall:madapa+VERBAL_NOUN , | V natututo=learn | X rin=also>thus | S ang=SUBJECT kusinero=cook-noun | M sa=through:sa mga=PLURAL pagkakamali=mistake .
    story.3:
      say: V inilabas=take-out | E niya=he | S ang=SUBJECT isang=INDEFINITE itim_na_itim=completely+black na=LINKER kawali=frying-pan , | V2 hawak=hold:hawak | S2 ito=it | L3 na=LINKER para_bang=as-if | C3 mamahaling=precious:mamahalin+LINKER hiyas=gem .
      clauses: 3=under-2
    story.4:
      say: V nasunog=burn:masunog | E ko=i | S ito=this | T noong=on:noong+PAST unang=first+LINKER araw=day ko=my bilang=as kusinero=cook-noun , | L2 at=and | T2 dalawang_beses=twice | V2 kinailangang=must+LINKER | V2b pumunta=go>come | E2 ng=ERGATIVE mga=PLURAL bumbero=firefighter .
      clauses: 2=main
    story.5:
      say: V tumawa=laugh | S ang=SUBJECT aprendis=apprentice>she | L2 at=and | V2 nagsimula=begin | T2 ulit=again , | L3 at=and | T3 ngayon=now , | V3 nakasabit=hang:nakasabit | P3 sa_itaas=over ng=of kalan=stove | S3 ang=SUBJECT dalawang=two+LINKER itim=black na=LINKER kawali=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Bakit nalungkot ang aprendis? | Nasunog niya ang sarsa. | Nakabasag siya ng plato. | Sinigawan siya ni Tom.
    - Sino ang nakasira sa lumang kawali? | Si Tom. | Si Omar. | Si Nina.

degrees:
  title: Mga antas
  patterns:
    even-less-likely:
      name: Pagtanggi sa lalo pang malabong mangyari
      shape:
        - hindi nga V , lalo na …
        - … , … pa kaya
      notes: let-alone-with(lalo_na) let-alone-with(pa_kaya)
    correcting-an-impression:
      name: Pagtutuwid ng maling akala
      shape:
        - sa halip na V , V pa S
        - hindi gaanong C S kundi C
      notes: far-from-with(sa_halip_na) not-so-much-with(hindi_gaanong) fixed-pair(hindi,kundi)
  sentences:
    even-less-likely.1:
      say: X halos=almost>barely hindi=not>barely | Xb [ nga=EMPHASIS ] | V makapaglaga=can+boil | O ng=OBJECT itlog=egg | S si=SUBJECT Omar=omar , | L2 lalo_na=let-alone@let-alone-with(lalo_na) [ ang=DEFINITE ] | V2 maghanda=prepare | O2 ng=OBJECT mabusising=elaborate+LINKER hapunan=dinner .
      also:
        - X Xb V S O , L2 V2 O2
        - hindi nga halos makapaglaga ng itlog si Omar, lalo na ang maghanda ng mabusising hapunan.
        - hindi nga halos makapaglaga si Omar ng itlog, lalo na ang maghanda ng mabusising hapunan.
      not: halos hindi nga > nga halos hindi @particle-second(nga) / halos wala nga / halos huwag nga @negation-with(hindi)
    even-less-likely.2:
      say: V wala=not:wala+have | X [ nga=EMPHASIS ] | S akong=i+LINKER | O oras=time | L2 [ para=so-that ] | V2 basahin=read:basahin | S2 ang=SUBJECT buod=synopsis , | L3 lalo=let-alone:lalo@let-alone-with(lalo_na) na=let-alone+PART | S3@repeat-left-out ang=SUBJECT buong=whole+LINKER iskrip=screenplay .
      not: lalo na > na lalo / mas na / mag-isa na @let-alone-with(lalo_na)
    even-less-likely.3:
      say: X hindi=not | Xb [ nga=EMPHASIS ] | E natin=we:natin | V kayang=can+LINKER | Vb bumili=buy>afford | O ng=OBJECT apartment=apartment sa_labas_ng_lungsod=suburban , | C2 bahay=house | X2@particle-second(pa_kaya) pa=let-alone+PART kaya=let-alone:pa_kaya@let-alone-with(pa_kaya) | P2 sa=on tabing-dagat=waterfront .
      also: X (Xb E) V Vb O , C2 (X2 P2)
      not: bahay pa kaya > pa kaya bahay @particle-second(pa_kaya) / bahay kaya pa @word-before-word(pa,kaya) / bahay pa kaysa @let-alone-with(pa_kaya)
    even-less-likely.4:
      say: S@emphasis-first kahit=even [ ang=SUBJECT ] propesyonal=professional-noun | L [ ay=TOPIC ] | X hindi=not | V makapagtatrabaho=can+work | M nang=ADVERBIAL ganoon=such katumpak=precision:tumpak , | L2 lalo_na=let-alone@let-alone-with(lalo_na) | S2@repeat-left-out ang=SUBJECT baguhan=amateur .
      also: X V (M S) , L2 S2 ~L
    even-less-likely.5:
      say: X hindi=not>never | S siya=he | T kailanman=ever:kailanman>never | V nagpakita=show:magpakita | O ng=OBJECT pagsisisi=remorse , | L2 [ at=and ] lalong=let-alone:lalo+LINKER@let-alone-with(lalong_hindi) | X2 hindi=not | V2 humingi_ng_tawad=apologize | M2 sa=for:sa di-mapapatawad=inexcusable niyang=his+LINKER asal=behavior .
      clauses: 2=main
      also: (X S V (O T) / T X S V O) , L2 X2 V2 M2
    correcting-an-impression.1:
      say: L2 sa_halip_na=instead-of>far-from@far-from-with(sa_halip_na) | V2 magsungit=hostile:magsungit , | V inanyayahan=invite:anyayahan | X@clitic-second [ pa=even:pa ] | S kami=we:kami | E ng=ERGATIVE mga=PLURAL taganayon=villager | L3 na=LINKER | V3 makisalo=share:makisalo | O3 sa=in pagkain=meal [ nila=their ] .
      clauses: 3=O
      also: V X S E L3 V3 O3 L2 V2
      not: magsungit > sungit / pagsusungit / kasungitan @verb-form-after(sa_halip_na,INFINITIVE)
    correcting-an-impression.2:
      say: X hindi=not gaanong=much:gaano+LINKER@not-so-much-with(hindi_gaanong) | C pinansiyal=financial | S ang=SUBJECT halaga=value ng=of singsing=ring na=LINKER ito=this | L2 kundi=but-rather | C2 sentimental=sentimental .
      clauses: 2=main
      also: X C L2 C2 S / S , X C L2 C2
      not: kundi > bilang / kung / para @fixed-pair(hindi,kundi)
    correcting-an-impression.3:
      say: L2 sa_halip_na=instead-of>far-from@far-from-with(sa_halip_na) | V2 makatipid=save-economize | O2 ng=OBJECT oras=time , | V pinahihirap=complicate | X@clitic-second [ pa=even:pa ] | M nang_husto=enormously | E ng=ERGATIVE mga=PLURAL burukratikong=bureaucratic+LINKER prosesong=procedure+LINKER ito=this | S ang=SUBJECT trabaho=work-noun namin=our:namin .
      also:
        - L2 V2 O2 , V X E (M S) / V X (M E S / E S M) L2 V2 O2
        - L2 V2 O2 , V X M S E
    correcting-an-impression.4:
      say: X hindi=not gaanong=much:gaano+LINKER@not-so-much-with(hindi_gaanong) | V galing=come:galing | P sa=from:sa suwerte=luck | S ang=SUBJECT tagumpay=success niya=her | L2 kundi=but-rather | P2@repeat-left-out sa=from:sa masigasig=conscientious na=LINKER pagtatrabaho=work-noun:pagtatrabaho .
      clauses: 2=main
      also:
        - X V P L2 P2 S / X V S P L2 P2 / X P V S L2 P2 / S , X V P L2 P2
        - hindi gaanong galing sa suwerte ang tagumpay niya kundi sa pagtatrabaho na masigasig.
      not: kundi > bilang / kung / kapag @fixed-pair(hindi,kundi)
    correcting-an-impression.5:
      say: M malayo_sa=far-from@far-from-with(malayo_sa) pagiging=become+VERBAL_NOUN>be mababaw=superficial , | V naghahain=raise-question | S ang=SUBJECT libro=book ninyo=your:ninyo | O ng=OBJECT malalalim=profound+PLURAL na=LINKER tanong=question tungkol=about:tungkol sa=to kawalang-katarungan=injustice .
      also:
        - M , V O S / M S ; V O
        - malayo sa pagiging mababaw, naghahain ng malalalim na tanong ang libro ninyo tungkol sa kawalang-katarungan.
        - malayo sa pagiging mababaw, naghahain ang libro ninyo ng tanong na malalalim tungkol sa kawalang-katarungan.
    story.1:
      say: T bago=before ang=DEFINITE una=first niyang=her+LINKER pampublikong=public+LINKER lektura=lecture , | X hindi=not | Xb@clitic-cluster man_lang=even:man_lang | V mapakali=can+relax:mapakali | S si=SUBJECT Nina=nina , | L2 at=and lalong=let-alone:lalo+LINKER | X2 hindi=not | V2 makatulog=can+sleep .
      clauses: 2=main
    story.2:
      say: X hindi=not | S ako=i | C gaanong=much:gaano+LINKER takot=afraid | M sa=of:sa pagsasalita=speak+VERBAL_NOUN | L2 kundi=but-rather | M2@repeat-left-out sa=of:sa mga=PLURAL tanong=question ng=of kakatwang=eccentric+LINKER propesor=professor na=LINKER iyon=that .
      clauses: 2=main
    story.3:
      say: V nanlumo=dismay:manlumo | S siya=she | L2 dahil=because | V2 nakasimangot=frown:nakasimangot | S2 ang=SUBJECT propesor=professor | T2 sa_buong=throughout lektura=lecture | L3 at=and saka=then:saka | V3 nagtaas=raise:magtaas | O3 ng=OBJECT kamay=hand .
      clauses: 3=beside-2
    story.4:
      say: L2 sa_halip_na=instead-of>far-from | V2 punahin=criticize | S2 ang=SUBJECT pananaliksik=research ni=of:ni Nina=nina , | V tinawag=call-name | X@clitic-second pa=even:pa | E niya=he | S itong=it+LINKER | C malalim=insightful | L3 at=and | V3 nag-alok=offer | S3 siyang=he+LINKER | V3b makipagtulungan=collaborate:makipagtulungan .
      clauses: 3=main
    story.5:
      say: V nakasimangot=frown:nakasimangot | X lang=only pala=EMPHASIS | S siya=he | L2 dahil=because | V2 naiwan=leave-behind:maiwan | E2 niya=he | S2 ang=SUBJECT salamin=glasses niya=his | P2 sa=on tren=train .
  questions:
    - Ano ang inialok gawin ng propesor? | Makipagtulungan kay Nina. | Ilathala ang lektura ni Nina. | Itama ang mga mali ni Nina.
    - Bakit nakasimangot ang propesor? | Hindi niya dala ang salamin niya. | Hindi siya gaanong makarinig. | Masakit ang ulo niya.
