emphasis:
  title: Истицање
  patterns:
    singling-out:
      name: Издвајање особе или ствари
      shape:
        - управо је S V O
        - управо S V O
      notes: single-out-with(управо) emphasis-first clitic-second
      forms:
        - Нина је нашла → управо је Нина нашла
    leading-up:
      name: Увод у оно главно
      shape:
        - оно што S V јесте C
        - све што S V јесте C
      notes: lead-up-with(оно_што) form-of-word(је,јесте)
  sentences:
    singling-out.1:
      say: X@single-out-with(управо) управо=exactly:управо+FOCUS | Vb је=AUXILIARY | S Нина=nina | V нашла=find | O фосил=fossil | P близу=near старог=old моста=bridge .
      also:
        - X (Vb S) (V O P / P V O) / (O Vb P / O P Vb / P Vb O) V X S
        - X (Vb S) O V P / P Vb X S V O / O Vb X S V P / O P V Vb X S / (O P (V Vb) / O Vb P V) S ~X
      not: управо је Нина нашла > је управо Нина нашла @clitic-second / управо је Нина која нашла @word-not-needed(која) / управо је Нину нашла @subject-case(NOMINATIVE)
    singling-out.2:
      say: S управо=exactly:управо+FOCUS@single-out-with(управо) једноставност=simplicity | V чини=make:чинити | O овај=this дизајн=design | C тако=so-degree лепим=beautiful:леп+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also: S O V C / O (V C) S / O S V C
    singling-out.3:
      say: X@single-out-with(управо) управо=exactly:управо+FOCUS | Vb сте=AUXILIARY | O ме=i+ACCUSATIVE | S ви=you:ви@subject-in-verb | V охрабрили=reassure | L2 кад=when-link | V2b сам=AUXILIARY+i | V2 хтела=want:хтети | V2c да=LINKER затворим=close | O2 студио=studio .
      also:
        - (X S / S) Vb O V L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , (X Vb O S / X S Vb O / S Vb O) V ~X
        - V Vb O X S L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , V Vb O X S
      not: сте ме ви > ме сте ви @clitic-cluster / је ме ви @verb-agrees / сте ме ви који @word-not-needed(који)
    singling-out.4:
      say: X@single-out-with(управо) управо=exactly:управо+FOCUS | Vb смо=AUXILIARY+we | P у=in Токију=tokyo | T први_пут=first-time | V сарађивале=collaborate+PAST | M на=on великом=large пројекту=project .
      also: (X (Vb P) / P Vb) (T V M / V T M / V M T) / T Vb V (M X-P) / T Vb X P V M / T Vb M V X P / M Vb T V X P ~X
    singling-out.5:
      say: O@topic-first колеге=colleague | V@verb-before-new-subject вређа=offend | S@focus-last [ управо=exactly:управо+FOCUS@single-out-with(управо) ] његов=his сарказам=sarcasm , а=and:а не=not [ његова=his ] критика=criticism .
      also:
        - S , (V O)
        - управо његов сарказам вређа колеге, а не његова критика.
        - управо његов сарказам колеге вређа, а не његова критика.
      not: сарказам , а не > сарказам , а није @word-for-this-sense(не,није) / сарказам , не а @word-before-word(а,не) / сарказмом , а не @subject-case(NOMINATIVE)
    leading-up.1:
      say: S оно=that:онај>what@lead-up-with(оно_што) | S2 што=RELATIVE>what | E2 ми=i+DATIVE | V2 треба=need | V јесте=be+EMPHASIS@form-of-word(је,јесте) | C пространа=spacious соба=room с=with добром=good вентилацијом=ventilation .
      clauses: 2=in-S
      also: C V S S2 E2 V2
      not: што ми треба > које ми треба @fixed-expression(оно_што) / што треба ми @clitic-second / што ме треба @experiencer-case(DATIVE)
    leading-up.2:
      say: S оно=that:онај>what | O2 чему=RELATIVE+DATIVE>what@verb-takes-case(дивити_се,DATIVE) | X2 се=REFLEXIVE | P2 код=at>about Нине=nina | M2 највише=most | V2@verb-after-clitics дивимо=admire+we | V јесте=be+EMPHASIS | C њена=her издржљивост=resilience у=in тешким=difficult временима=times-period .
      clauses: 2=in-S
      also: S O2 X2 (P2 M2 V2) V C / C V S O2 X2 (P2 M2 V2)
    leading-up.3:
      say: S оно=that:онај>what@lead-up-with(оно_што) | S2 што=RELATIVE>what | V2 забрињава=worry-someone | O2 истраживаче=researcher | V јесте=be+EMPHASIS | C губитак=loss биодиверзитета=biodiversity у=in нашим=our рекама=river .
      clauses: 2=in-S
      also: S S2 O2 V2 V C / C V S S2 (V2 O2)
      not: оно што > што оно / оно који @fixed-expression(оно_што) / оно @word-needed(што)
    leading-up.4:
      say: S све=everything>all@lead-up-with(све_што) | O2 што=RELATIVE | V2 желим=want+i | T2 после=after заморног=tedious састанка=meeting | V јесте=be+EMPHASIS | C освежавајућа=refreshing шетња=walk-noun .
      clauses: 2=in-S
      also: S O2 T2 V2 V C / T2 S O2 V2 V C / C V S O2 (V2 T2) / S O2 V2 V C T2
      not: освежавајућа шетња > освежавајућу шетњу / освежавајућој шетњи @complement-case(NOMINATIVE) / освежавајући шетња @adjective-agrees
    leading-up.5:
      say: S оно=that:онај>what@lead-up-with(оно_што) | O2 што=RELATIVE>what | T2 прво=first-adv | V2@word-never-changes(треба) треба=should | V2b да=LINKER урадите=do:урадити+you:ви | V јесте=be+EMPHASIS | L3 да=that-clause | V3 искључите=unplug | M3 [ из_струје=unplug+PART ] | O3 све=all>every апарате=appliance у=in кухињи=kitchen .
      clauses: 2=in-S 3=C
      also:
        - (S O2 (T2 V2 V2b / V2 (T2 V2b)) / T2 O2 V2 V2b) V L3 (V3 M3 O3 / V3 O3 M3 / O3 V3 M3) ~S
        - оно што треба да прво урадите јесте да искључите из струје све апарате у кухињи.
        - оно што прво треба да урадите јесте да у кухињи искључите све апарате из струје.
        - (S O2 (T2 V2 V2b / V2 (T2 V2b)) / T2 O2 V2 V2b) V L3 M3 V3 O3 ~S
    story.1:
      say: T сваког=every јутра=morning | Vb би=CONDITIONAL+HABITUAL@past-habit-with(би) | S господин_Силва=mr-silva | V открио=discover | L2 да=that-clause | V2b је=AUXILIARY | P2 из=from његове=his баште=garden | V2 нестала=disappear | S2@new-subject-last још=more:још>other једна=one садница=seedling .
      clauses: 2=O
    story.2:
      say: C сигуран=certain | V сам=be+i | L2 да=that-clause | S2 управо=exactly:управо+FOCUS ваш=your:ваш пас=dog | V2 уништава=destroy | O2 моје=my поврће=vegetable .
      clauses: 2=O
    story.3:
      say: S Том=tom | Vb је=AUXILIARY | M невољно=reluctantly | V пристао=agree-consent | L да=LINKER | Vc проведе=spend-time | Mb с=with њим=he | O прохладну=chilly ноћ=night | V2 мотрећи=watch:мотрити+CONVERB | O2 на=on башту=garden .
    story.4:
      say: S оно=that:онај>what | O2 што=RELATIVE>what | V2b су=AUXILIARY+they | V2 видели=see+PAST | T2 у=at:у поноћ=midnight | V била=be+PAST | Vb је=AUXILIARY | C војска=army пужева=snail | S3 која=RELATIVE | V3 маршира=march-verb | P3 према=toward зеленој_салати=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T следећег=next дана=day | Vb је=AUXILIARY | S пас=dog | V добио=receive | O званично=formal извињење=apology и=and огромну=enormous кост=bone .
  questions:
    - Ко је уништавао поврће? | Пужеви. | Голубови. | Томов пас.
    - Шта је пас добио осим извињења? | Кост. | Лопту. | Ћебе.

whatever-happens:
  title: Шта год да се деси
  patterns:
    no-matter-how:
      name: Када степен ништа не мења
      shape:
        - ма колико S V , S V
        - колико год да S V , S V
      notes: no-matter-with(ма_колико) verb-form-after(ма_колико,PARTICIPLE)
      forms:
        - уморна је → ма колико била уморна
        - уморна је → колико год да је уморна
    covering-every-case:
      name: У сваком могућем случају
      shape:
        - шта год да V , S V
        - V S или не , S V
      notes: no-matter-with(год) whether-or-not-with(или_не)
      forms:
        - ко → ко год
        - где → где год
        - који → који год
  sentences:
    no-matter-how.1:
      say: L2 ма=no-matter@no-matter-with(ма_колико) колико=how-much>how | V2 била=be+PARTICIPLE | C2 уморна=tired , | S Сара=sara | V је=be | T увек=always | C тактична=tactful | M с=with пацијентима=patient .
      also:
        - L2 (V2 C2) , S V (T-C M) / S V T C M , L2 (V2 C2) / L2 S V2 C2 , T V C M / S V , L2 (V2 C2) , T C M
        - L2 (V2 C2) , S V T M C / L2 V2 C2 , M V S T C / S V M T C , L2 (V2 C2) / S , L2 (V2 C2) , T V C M / L2 (C2 S V2 / S C2 V2) , T V C M
      not: ма колико била > колико ма била @fixed-expression(ма_колико) / ма колико бити @verb-form-after(ма_колико,PARTICIPLE) / ма колико био @verb-agrees-gender
    no-matter-how.2:
      say: L2 ма=no-matter@no-matter-with(ма_колико) колико=how-much>how+much | R2 ми=i+DATIVE | V2 ласкао=flatter+PARTICIPLE , | Vb нећу=not+FUTURE+i | R ти=you+DATIVE | V позајмити=lend | O [ свој=my:свој ] ауто=car .
      also: (Vb R (V O) / O R Vb V) , L2 R2 V2 / L2 R2 V2 , (Vb R (V O) / O R Vb V)
      not: ми ласкао > ласкао ми @clitic-second / ми ласкати @verb-form-after(ма_колико,PARTICIPLE) / ме ласкао @verb-takes-case(ласкати,DATIVE)
    no-matter-how.3:
      say: L2 ма=no-matter@no-matter-with(ма_колико) колико=how-much>how | T2 често=often | V2 чистили=clean-verb:чистити+PARTICIPLE | O2 балкон=balcony , | S голубови=pigeon | X се=REFLEXIVE | T увек=always | V врате=return .
      also: (S X (T V) / T X (V S)) , L2 T2 (V2 O2) / L2 T2 (V2 O2) , (S X (T V) / T X (V S))
    no-matter-how.4:
      say: S новинар=journalist | V мора=must | Vb да=LINKER провери=check | O сваку=every гласину=rumor , | L2 ма=no-matter@no-matter-with(ма_колико) колико=how-much>how | C2 уверљиво=plausible | V2 звучала=sound-verb+PARTICIPLE .
      also: (S V (Vb O) / (S O) V Vb) , L2 (C2 V2) / L2 (C2 V2) , (S V (Vb O) / (S O) V Vb)
      not: звучала > звучати @verb-form-after(ма_колико,PARTICIPLE) / звучало / звучале @word-agrees-with(звучала,гласина)
    no-matter-how.5:
      say: L2 ма=no-matter@no-matter-with(ма_колико) колико=how-much>how | S2 задатак=task | V2 деловао=seem+PARTICIPLE | C2 застрашујуће=daunting , | S ове=this жене=woman | Vb ће=FUTURE | O га=it:он+ACCUSATIVE | V завршити=finish .
      also:
        - L2 (S2 V2 C2) , S Vb O V / S Vb V S2 , L2 (V2 C2) / L2 (V2 C2) , S Vb V S2 / S Vb O V , L2 (S2 V2 C2) ~O
        - ма колико задатак деловао застрашујуће, ове ће га жене завршити.
    covering-every-case.1:
      say: S2@opener-first(шта_год) шта=whatever год=whatever+PART@no-matter-with(шта_год) [ да=PARTICLE ] | X2 се=REFLEXIVE | V2 деси=happen | P2 на=on>at послу=work-noun , | T увек=always | V можеш=can+you | L да=LINKER | R ми=i+DATIVE | X се=REFLEXIVE | Vb повериш=confide .
      also: (T V) L R X Vb , S2 X2 V2 P2 / S2 X2 (V2 P2) , (T V) L R X Vb
      not: шта год > год шта @word-before-word(шта,год) / шта икад / све год @no-matter-with(шта_год)
    covering-every-case.2:
      say: S2@opener-first(ко_год) ко=whoever год=whoever+PART@no-matter-with(ко_год) [ да=PARTICLE ] | V2b је=AUXILIARY | V2 пројектовао=design-verb | O2 овај=this генијални=ingenious механизам=mechanism , | V знао=know | Vb је=AUXILIARY | O много=much | M о=about сатовима=clock .
      also: S2 V2b (V2 O2) , (O Vb (V M) / M Vb (V O) / V Vb (M O))
    covering-every-case.3:
      say: V морамо=must+we | Vb да=LINKER платимо=pay | O фактуру=invoice , | V2@verb-first-in-condition свиђао=like:свиђати_се+PARTICIPLE | E2 нам=we+DATIVE | X2 се=REFLEXIVE | S2 резултат=result | L2@whether-or-not-with(или_не) или=or>whether+or не=not .
      also: V2 E2 X2 (S2 L2) , (V (Vb O) / O V Vb) / (V (Vb O) / O V Vb) , V2 E2 X2 (S2 L2)
      not: свиђао нам се > свиђати нам се @form-needed(PARTICIPLE) / свиђао се нам @clitic-cluster / свиђала нам се @verb-agrees-gender
    covering-every-case.4:
      say: P2@opener-first(куд_год) куд=wherever:куд_год год=wherever+PART@no-matter-with(куд_год) [ да=PARTICLE ] | V2 иде=go , | S Мија=mia | V носи=carry>take | O блок_за_цртање=sketchbook и=and неколико=a-few оловака=pencil .
      also:
        - P2 S V2 , V O / S V O P2 V2 / S , P2 V2 , V O
        - куд год да иде, Мија носи неколико оловака и блок за цртање.
        - Мија носи неколико оловака и блок за цртање куд год да иде.
      not: куд год > год куд @word-before-word(куд,год) / куд икад / свуда год @no-matter-with(куд_год)
    covering-every-case.5:
      say: O2@opener-first(коју_год) коју=whichever год=whichever+PART@no-matter-with(коју_год) руту=itinerary | V2 [ да=PARTICLE ] изаберете=choose+you:ви , | V провешћете=spend-time+FUTURE+you:ви | O две=two ноћи=night | P на=on полуострву=peninsula .
      also:
        - V (O P) , O2 V2 / O2 V2 , V P O
        - коју год да изаберете руту, провешћете две ноћи на полуострву.
        - коју год да руту изаберете, провешћете две ноћи на полуострву.
    story.1:
      say: S Омар=omar | Vb је=AUXILIARY | V обећао=promise | R ћерки=daughter | L2 да=that-clause | V2b ће=FUTURE+he | V2 свирати=play-music | O2 гитару=guitar | P2 на=on њеној=her прослави=party:прослава , | S3 шта_год=whatever да=PARTICLE | X3 се=REFLEXIVE | V3 деси=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T тог=that дана=day | Vb није=not+AUXILIARY+he | V могао=can | Vc да=LINKER нађе=find | O гитару=guitar , | L2 ма=no-matter колико=how-much>how+hard-adv | O2 је=it:она+ACCUSATIVE | V2 тражио=search .
    story.3:
      say: V2@verb-first-in-condition имао=have+PARTICIPLE | S2 ти=you | O2 инструмент=instrument | L2@whether-or-not-with(или_не) или=or>whether+or не=not , | S десеторо=ten:десеторо деце=child | V очекује=expect | O концерт=concert .
    story.4:
      say: V поделио=hand-out | Vb је=AUXILIARY+he | O шерпе=pot и=and варјаче=wooden+spoon:варјача , | L2 и=and | S2 спонтани=spontaneous концерт=concert | V2 имао=have+PAST>be | V2b је=AUXILIARY | O2 феноменалан=phenomenal успех=success .
      clauses: 2=main
    story.5:
      say: S то=that | V је=be | C нешто=something>thing најбоље=good+SUPERLATIVE | S2 што=RELATIVE | V2b је=AUXILIARY | T2 икада=ever | V2 изашло=go-out>come | P2 из=from>out твојих=your шерпи=pot .
      clauses: 2=in-C
  questions:
    - У чему је био Омаров проблем? | Изгубио је гитару. | Повредио је руку. | Заборавио је песме.
    - Шта су деца радила са шерпама? | Свирала су. | Кувала су супу. | Градила су кулу.

hindsight:
  title: Накнадна памет
  patterns:
    another-present:
      name: Како би другачија прошлост променила садашњост
      shape: да је S V , сада би V
      notes: mixed-condition unreal-past-with(да) unreal-result-with(би)
    deducing-the-past:
      name: Закључивање о томе шта се десило
      shape:
        - мора да је S V
        - можда је S V
        - немогуће је да је S V
      notes: past-deduction-with(мора_да) word-never-changes(мора_да) possibility-with(можда)
  sentences:
    another-present.1:
      say: L2 да=if:да@unreal-past-with(да) | V2b сам=AUXILIARY+i | T2 синоћ=last-night | V2 напунио=charge-battery | O2 телефон=phone , | T сада=now | Vb не=not бисмо=CONDITIONAL+we@mixed-condition | V били=be+PARTICIPLE | C изгубљени=lost .
      also:
        - L2 V2b (T2 V2 O2) , (T Vb) V C / (T Vb) V C L2 V2b (T2 V2 O2) / L2 V2b (T2 V2-O2) , Vb V C T
        - L2 V2b (T2 V2 O2) , Vb V T C / Vb V (T C) L2 V2b (T2 V2 O2)
      not: не бисмо > нисмо / нећемо @unreal-result-with(бисмо) / бисмо не @word-before-word(не,бисмо)
    another-present.2:
      say: L2 да=if:да | V2b си=AUXILIARY+you | V2 носила=wear | O2 боље=good+COMPARATIVE ципеле=shoe , | T сада=now | Vb не=not би=CONDITIONAL+you@mixed-condition | V имала=have | O жуљеве=blister .
      also: L2 V2b (V2 O2) , ((T Vb) V O / Vb V (T O)) / ((T Vb) V O / Vb V (T O)) L2 V2b V2 O2
      not: си носила > би носила @verb-form-after(да,PAST) / носила си @clitic-second / си носио @form-matches-listener
    another-present.3:
      say: T данас=today | Vb би=CONDITIONAL+he@mixed-condition | V био=be+PARTICIPLE | C столар=carpenter | L2 да=if:да | V2b је=AUXILIARY+he | V2 завршио=finish | O2 занат=apprenticeship .
      also: (T Vb V C / V Vb (T C)) L2 V2b (V2 O2) / L2 V2b (V2 O2) , (T Vb V C / V Vb (T C))
      not: би био > ће био @unreal-result-with(би) / би бити / би је @form-needed(PARTICIPLE)
    another-present.4:
      say: L2 да=if:да | V2b нису=not+AUXILIARY+they | V2 проћердали=squander | O2 наследство=inheritance , | T још_увек=still | Vb би=CONDITIONAL+they@mixed-condition | V поседовали=own-verb | O воћњак=orchard .
      also: (T Vb V O / O Vb T V / V Vb T O) L2 V2b V2 O2 / L2 (V2b V2 O2 / (O2 V2b) V2) , (T Vb V O / O Vb T V / V Vb T O)
    another-present.5:
      say: X да=QUESTION | Xb ли=QUESTION | Vb би=CONDITIONAL@mixed-condition | S Сара=sara | T данас=today | V била=be+PARTICIPLE | C лекарка=doctor:лекарка | L2 да=if:да | X2 [ се=REFLEXIVE ] | S2 [ њени=her ] родитељи=parent | V2b нису=not+AUXILIARY | M2 толико=so-degree:толико+much | V2 жртвовали=sacrifice-verb ?
      also: (X Xb Vb / Vb Xb) ((S T) V C / S V (C T)) L2 X2 S2 V2b (M2 V2) / S Vb T V C L2 X2 S2 V2b M2 V2 / L2 X2 S2 V2b (M2 V2) , X Xb Vb ((S T) V C / S V C T) ~X ~Xb
    deducing-the-past.1:
      say: X@comment-first мора=must-deduction@past-deduction-with(мора_да) да=must-deduction+PART | Vb је=AUXILIARY | S неко=someone | V појео=eat:појести | O торту=cake , | L2 јер=because | P2 свуда=everywhere | V2 има=have>exist | S2@existing-thing-after-verb мрвица=crumb+GENITIVE .
      also:
        - (X Vb S (V O) / S X Vb V O / X Vb O (S V) / O X Vb S V) , L2 (P2 V2 S2)
        - X Vb S V O , (P2 V2 S2) ~L2
      not: мора да је > мора је @word-needed(да) / морао да је @word-never-changes(мора_да) / мора да @word-needed(је)
    deducing-the-past.2:
      say: C немогуће=impossible>can+not@past-deduction-with(немогуће_је_да) | V је=be>can | L2 да=that-clause | E2 ти=you+DATIVE>your | V2b је=AUXILIARY | S2 пасош=passport | V2 истекао=expire , | L3 јер=because | V3b си=AUXILIARY+you | O3 га=it:он+ACCUSATIVE | V3 обновио=renew | T3 тек=only:тек прошле=last-previous године=year .
      clauses: 2=S
      also:
        - C V L2 E2 V2b (S2 V2) , L3 V3b O3 (V3 T3)
        - C V L2 E2 V2b (S2 V2) , (V3 V3b O3 T3 / T3 V3b O3 V3) ~L3
    deducing-the-past.3:
      say: X@comment-first можда=perhaps>may@possibility-with(можда) | Vb сам=AUXILIARY+i | V затурио=misplace | O рачун=receipt | L2 док=while | V2b сам=AUXILIARY+i | V2 сређивао=tidy-verb | O2 канцеларију=office .
      also: (X Vb (V O) / O Vb X V / V Vb X O) L2 V2b V2 O2 / L2 V2b V2 O2 , (X Vb (V O) / O Vb X V) / X Vb , L2 V2b V2 O2 , V O
      not: можда сам затурио > можда затурио @word-needed(сам) / можда сам затурити @form-needed(PAST) / могу сам затурио @possibility-with(можда)
    deducing-the-past.4:
      say: S радијатори=radiator | V су=be | C хладни=cold , | L2 [ па=so ] | X2 мора=must-deduction@past-deduction-with(мора_да) да=must-deduction+PART | V2b је=AUXILIARY | S2 грејање=heating | V2 стало=stop | T2 током=during ноћи=night .
      clauses: 2=main
      also: (S V C / C V S) , L2 (X2 V2b (S2 V2 T2) / S2 X2 V2b (V2 T2) / T2 X2 V2b (S2 V2))
      not: мора да је > мора је @word-needed(да) / морало да је @word-never-changes(мора_да) / мора да @word-needed(је)
    deducing-the-past.5:
      say: S планинари=mountaineer | Vb су=AUXILIARY | X се=REFLEXIVE | Xb можда=perhaps>may@possibility-with(можда) | V вратили=turn-back | M због=because-of тешког=difficult терена=terrain .
      also: Xb Vb X (S V M) / M Vb X (S Xb) V / S Vb X (V Xb M) / M S Vb X Xb V
    story.1:
      say: S Мија=mia | Vb је=AUXILIARY | P пред=in-front:пред>at вратима=door свог=her:свој студија=studio | V нашла=find | O букет=bouquet љубичица=violet , | L2 али=but | S2 поруке=note+GENITIVE | V2b није=not+AUXILIARY | V2 било=be+PAST>exist .
      clauses: 2=main
    story.2:
      say: X@comment-first мора_да=must-deduction | R ти=you+DATIVE | O их=they | Vb је=AUXILIARY | S неки=some стидљиви=timid обожавалац=admirer | V оставио=leave-behind | L2 и=and | V2 побегао=run-away .
      clauses: 2=main
    story.3:
      say: L2 да=if:да | V2b сам=AUXILIARY+i | V2 дошла=come | P2 на=to:на посао=work-noun | T2 на_време=on-time , | V знала=know | Vb бих=CONDITIONAL+i | C3 ко=who | V3 је=be | S3 то=it .
      clauses: 3=O
    story.4:
      say: V нагађале=speculate | Vb су=AUXILIARY+they | T цео=whole>all дан=day , | L2 све_док=until:све_док_не | V2b није=not+AUXILIARY | V2 улетео=rush-in | S2@new-subject-last Омар=omar | V3 тражећи=look-for+CONVERB | O3 свој=his:свој поклон=gift за=for Сару=sara .
      clauses: 3=under-2
    story.5:
      say: X@comment-first мора_да=must-deduction | Vb сам=AUXILIARY+i | P овде=here | V оставио=leave-behind | O цвеће=flower:цвеће | L2 док=while | V2b сам=AUXILIARY+i | V2 везивао=tie | O2 пертлу=shoelace !
  questions:
    - За кога је цвеће заправо било? | За Сару. | За Мију. | За Нину.
    - Зашто је Омар вероватно спустио цвеће? | Да веже пертлу. | Да се јави на телефон. | Да потражи кључеве.

saying-it-briefly:
  title: Сажето речено
  patterns:
    act-after-act:
      name: Сажето низање радњи
      shape: V+вши O , S је V
      notes: after-with(-вши) shared-subject literary-form(-вши)
      forms:
        - проучити → проучивши
        - прикупити → прикупивши
        - одрасти → одраставши
    accompanying-circumstance:
      name: Шта се дешава у исто време
      shape:
        - S V P , V+ћи O
      notes: accompanying-with(-ћи) shared-subject
      forms:
        - стежу → стежући
        - гунђају → гунђајући
        - држе → држећи
  sentences:
    act-after-act.1:
      say: V2 проучивши=scrutinize+CONVERB@after-with(-вши) | O2 сваку=every страну=page уговора=contract , | S госпођа_Новак=ms-novak | O га=it:он+ACCUSATIVE | Vb је=AUXILIARY | T коначно=finally | V потписала=sign .
      also: V2 O2 , (S T O Vb V / S O Vb V T / T O Vb S V) / S O Vb , V2 O2 , T V / S , V2 O2 , T O Vb V / S O Vb T V , V2 O2
      not: проучивши > проучити / проучио / проучен @form-needed(CONVERB)
    act-after-act.2:
      say: V2 одраставши=grow-up+CONVERB@shared-subject | P2 у=in Канади=canada , | V навикла=accustomed:навићи | Vb сам=AUXILIARY+i | O на=on>to дуге=long , хладне=cold зиме=winter .
      also:
        - V Vb O , V2 P2 / V2 P2 , O (Vb V)
        - одраставши у Канади, навикла сам на хладне, дуге зиме.
      not: одраставши > одрасти / одрастем @form-needed(CONVERB) / одраставша @word-never-changes(одраставши)
    act-after-act.3:
      say: V2 реновиравши=renovate+CONVERB@after-with(-вши) | O2 кухињу=kitchen , | V остали=remain | Vb смо=AUXILIARY+we | C без=without>none новца=money | M за=for нови=new намештај=furniture .
      also: V Vb C M , V2 O2 / V Vb , V2 O2 , C M
    act-after-act.4:
      say: V2 прикупивши=collect:прикупити+CONVERB@after-with(-вши) | O2 довољно=enough узорака=specimen , | S истраживачице=researcher:истраживачица | Vb су=AUXILIARY | X се=REFLEXIVE | V вратиле=return | P у=to:у лабораторију=laboratory .
      also:
        - S Vb X , V2 O2 , V P / S Vb X V P V2 O2
        - V2 O2 , S Vb X P V / S , V2 O2 , V Vb X P
        - V2 O2 , (P Vb X (S V) / S V Vb X P)
      not: прикупивши > прикупити / прикупљене @form-needed(CONVERB) / прикупивше @word-never-changes(прикупивши)
    act-after-act.5:
      say: T2 једном=once | V2@shared-subject преварен=cheat-swindle+PASSIVE , | S Том=tom | V је=be | T сада=now | C опрезан=wary | M с=with необично=unusually јефтиним=cheap понудама=offer-noun .
      also:
        - (T2 V2) , (S V (T C M) / T V S C M) / S V , (T2 V2) , T C M / S , (T2 V2) , T V C M
        - T2 V2 , M V S T C / T V S , T2 V2 , C M
    accompanying-circumstance.1:
      say: S Лео=leo | Vb је=AUXILIARY | V трчао=run | P дуж=along перона=platform , | V2 стежући=clutch+CONVERB@accompanying-with(-ћи) | O2 карту=ticket | P2 у=in [ једној=one ] руци=hand .
      also:
        - S Vb V P , (V2 P2 O2 / P2 V2 O2) / V2 (O2 P2) , S Vb V P / S Vb , V2 (O2 P2) , V P
        - (S Vb P V / P Vb V S) , V2 (O2 P2)
      not: стежући > стезати / стезање / стегнут @form-needed(CONVERB)
    accompanying-circumstance.2:
      say: V чекале=wait | Vb смо=AUXILIARY+we | O последњи=last аутобус=bus , | M прстију=finger+GENITIVE@form-needed(GENITIVE) утрнулих=numb од=because-of:од хладноће=cold-noun .
      also:
        - M , V Vb O / V Vb , M , O / O Vb V , M
        - чекале смо последњи аутобус, утрнулих прстију од хладноће.
        - чекале смо последњи аутобус, од хладноће утрнулих прстију.
    accompanying-circumstance.3:
      say: S двојица=two:двојица времешних=elderly пријатеља=friend | V седела=sit | Vb су=AUXILIARY | P у=in башти=garden , | V2 присећајући=reminisce+CONVERB@accompanying-with(-ћи) | X2 се=REFLEXIVE | O2 младости=youth .
      also:
        - (S Vb V P / P Vb V S) , V2 X2 O2 / V2 X2 O2 , S (V Vb) P
        - S Vb , V2 X2 O2 , V P / (S Vb P V / P Vb S V) , V2 X2 O2
      not: присећајући се > се присећајући @clitic-second / присећати се @form-needed(CONVERB) / присећајући @reflexive-verb(се)
    accompanying-circumstance.4:
      say: V не=not могу=can+i | L да=LINKER | X се=REFLEXIVE | Vb усредсредим=concentrate | O на=on посао=work-noun | L2 док=while>with@accompanying-with(док) | E2 [ ми=i+DATIVE>my ] | S2 аутомобили=car:аутомобил | V2 трубе=honk | P2 под=under:под>outside-of прозором=window .
      also: (V L X (Vb O) / O V L X Vb) L2 E2 (S2 V2 P2) / L2 E2 (S2 V2 P2) , V L X Vb O
    accompanying-circumstance.5:
      say: S путници=passenger | Vb су=AUXILIARY | V изашли=exit>leave | P из=from загушљивог=stuffy воза=train , | V2 гунђајући=grumble+CONVERB@accompanying-with(-ћи) | M2 због=because-of>about дугог=long кашњења=delay .
      also:
        - V2 M2 , S Vb V P / S Vb , V2 M2 , V P / S Vb P V V2 M2
        - P (Vb (S V) / S Vb V) , V2 M2 / S Vb V , V2 M2 , P
      not: гунђајући > гунђати / гунђање @form-needed(CONVERB) / гунђајућих @word-never-changes(гунђајући)
    story.1:
      say: V2 затворивши=close+CONVERB | T2 увече=in+evening>for+night | O2 ресторан=restaurant , | S Том=tom | Vb је=AUXILIARY | V чуо=hear | L3 како=that-clause:како | S3 нешто=something | V3 шушка=rustle | P3 међу=among кутијама=box .
      clauses: 3=O
    story.2:
      say: V шуњао=creep+he | X се=REFLEXIVE | P према=toward звуку=noise:звук | M с=with тигањем=frying-pan у=in руци=hand , | L2 док=while | E2 му=he+DATIVE>his | V2b је=AUXILIARY | S2 срце=heart | V2 лупало=pound-beat .
    story.3:
      say: M уместо=instead-of лопова=thief , | V нашао=find | Vb је=AUXILIARY+he | O залутало=stray маче=kitten | L2 како=that-clause:како | V2 глође=gnaw | O2 парче=piece хлеба=bread .
    story.4:
      say: V2 појевши=eat:појести+CONVERB | O2 Томову=tom+POSSESSIVE најбољу=good+SUPERLATIVE рибу=fish , | S мали=small гост=guest | Vb је=AUXILIARY | V заспао=fall-asleep | P у=in његовој=his капи=hat .
    story.5:
      say: S мајушни=tiny гурман=gourmet | T сада=now | P тамо=there | V вечера=dine | Tb сваке=every вечери=evening , | L2 а=and:а | O2 рачун=bill+ACCUSATIVE | T2 никада=never | V2b није=not+AUXILIARY | V2 платио=pay .
      clauses: 2=main
  questions:
    - Ко је шушкао? | Маче. | Лопов. | Јеж.
    - Где је посетилац заспао? | У Томовој капи. | У кутији. | У тигању.

reports:
  title: Извештаји
  patterns:
    naming-an-action:
      name: Радња исказана именицом
      shape: S+ње V O
      notes: action-as-noun-with(-ње) form-needed(GENITIVE)
      forms:
        - рушити позориште → рушење позоришта
        - обновити мост → обнова моста
        - открити врсту → откриће врсте
    formal-links:
      name: Званично повезивање мисли
      shape:
        - с обзиром на M , S V
        - услед M , S V
        - у складу с M , S V
      notes: formal-link-with(с_обзиром_на) preposition-takes-case(услед,GENITIVE) preposition-takes-case(у_складу_с,INSTRUMENTAL)
      forms:
        - квар → с обзиром на квар
        - квар → услед квара, у погледу квара
        - квар → у вези с кваром
  sentences:
    naming-an-action.1:
      say: S обнова=restoration@action-as-noun-with(обнова) старог=old моста=bridge+GENITIVE | V трајаће=take-time+FUTURE | T@duration-after-verb најмање=at-least две=two године=year .
      also: T V S
      not: старог моста > стари мост / старом мосту @form-needed(GENITIVE) / од старог моста @word-not-needed(од)
    naming-an-action.2:
      say: S рушење=demolition@action-as-noun-with(-ње) позоришта=theater+GENITIVE | V изазвало=provoke | Vb је=AUXILIARY | O талас=wave жалби=complaint локалних=local становника=resident .
      also: S Vb V O / O (V Vb) S
      not: рушење позоришта > рушити позоришта @form-needed(VERBAL_NOUN) / рушење позориште @form-needed(GENITIVE) / рушење од позоришта @word-not-needed(од)
    naming-an-action.3:
      say: S редован=regular преглед=inspection@action-as-noun-with(преглед) опреме=equipment+GENITIVE | M знатно=substantially | V смањује=reduce:смањивати | O вероватноћу=likelihood несреће=accident .
      also: S (V M O) / O M V S
      not: опреме > опрему / опреми @form-needed(GENITIVE) / од опреме @word-not-needed(од)
    naming-an-action.4:
      say: S наша=our сарадња=collaboration с=with универзитетом=university | V довела=lead-to | Vb је=AUXILIARY | O до=to:до открића=discovery@action-as-noun-with(откриће) нове=new врсте=species .
      also:
        - S Vb V O / O (V Vb) S
        - наша је сарадња с универзитетом довела до открића нове врсте.
    naming-an-action.5:
      say: S обустава=suspension@action-as-noun-with(обустава) трајектне=ferry:трајектни линије=service-transport | V оставила=leave-in-state | Vb је=AUXILIARY | O неколико=a-few села=village | C у=in потпуној=completely:потпун изолацији=isolated:изолација .
      also:
        - S (V Vb) (O C) / S Vb O V C
        - O Vb (C V) S / O Vb S V C
    formal-links.1:
      say: M с_обзиром=in-view-of@formal-link-with(с_обзиром_на) на=in-view-of+PART оштећења=damage конструкције=structural:конструкција , | S библиотека=library | Vb ће=FUTURE | V остати=remain | C затворена=closed | T до_даљег=indefinitely .
      also:
        - M , S Vb (T V C / V T C) / S Vb (V-C T) , M / S Vb , M , (V-C T)
        - M Vb S (V-C T) / M , T Vb S V C
      not: на оштећења > оштећења @word-needed(на) / на оштећењима @preposition-takes-case(с_обзиром_на,ACCUSATIVE) / од оштећења @fixed-expression(с_обзиром_на)
    formal-links.2:
      say: V пишем=write+i | R [ вам=you:ви+DATIVE ] | M у_вези=with-regard-to@formal-link-with(у_вези_с) с=with фактуром=invoice+INSTRUMENTAL | O2 коју=RELATIVE | V2b сте=AUXILIARY+you:ви | V2 послали=send | T2 прошле=last-previous недеље=week .
      clauses: 2=in-M
      also:
        - V R M O2 V2b T2 V2
        - M O2 V2b (V2 T2) , V R
      not: фактуром > фактуру / фактура / фактури @preposition-takes-case(у_вези_с,INSTRUMENTAL)
    formal-links.3:
      say: M услед=owing-to@formal-link-with(услед) техничког=technical квара=malfunction+GENITIVE | V морали=must | Vb смо=AUXILIARY+we | Vc да=LINKER одложимо=postpone | O [ ваш=your:ваш ] термин=appointment .
      also:
        - M Vb V (Vc O) / M V Vb O Vc / V Vb (Vc O M) / O Vb (M V-Vc) / O V Vb Vc M
        - морали смо да услед техничког квара одложимо ваш термин.
      not: техничког квара > технички квар / техничком квару / техничким кваром @preposition-takes-case(услед,GENITIVE)
    formal-links.4:
      say: M у_складу=in-accordance-with@formal-link-with(у_складу_с) с=with новим=new правилима=rule , | S сви=all кандидати=applicant | V морају=must | Vb да=LINKER испуне=meet-satisfy | O исте=same критеријуме=criterion .
      also:
        - S , M , V Vb O / S V Vb O , M / S V , M , Vb O
        - M , (S V O Vb / O V Vb S)
        - сви кандидати морају да, у складу с новим правилима, испуне исте критеријуме.
    formal-links.5:
      say: M у_погледу=in-terms-of@formal-link-with(у_погледу) трошкова=cost-noun+GENITIVE , | S разлика=difference између=between [ ове=this ] две=two опције=option | V је=be | C занемарљива=negligible .
      also:
        - M , S C V / S (V C) M / S M (V C) / S V M C
        - M V (S C) / C V S M
        - у погледу трошкова, разлика је између ове две опције занемарљива.
    story.1:
      say: S Нинин=nina+POSSESSIVE извештај=report | Vb је=AUXILIARY | V показао=show | L2 да=that-clause | V2 је=be | S2 уклањање=removal дивљег=wild растиња=vegetation | C2 штетно=detrimental | M2 по=for:по пчеле=bee у=in граду=town .
      clauses: 2=O
    story.2:
      say: M с_обзиром_на=in-view-of ове=this резултате=result , | V препоручујем=recommend+i | O стварање=create:стварање ливаде=meadow | P2 на=on којој=RELATIVE>where | V2b би=CONDITIONAL | S2 пољско_цвеће=wildflower | V2 могло=can | V2c да=LINKER буја=flourish .
      clauses: 2=in-O
    story.3:
      say: M услед=owing-to финансијских=financial ограничења=constraint , | S град=town | Vb је=AUXILIARY | V могао=can | Vc да=LINKER понуди=offer | O само=only награду=prize за=for башту=garden с=with највише=most пчела=bee .
    story.4:
      say: T после=after темељног=methodical прегледа=inspection четрдесет=forty башта=garden , | S судије=judge-contest | Vb су=AUXILIARY | V саопштиле=announce | O своју=their:свој одлуку=decision .
    story.5:
      say: S победник=winner | Vb је=AUXILIARY | V био=be+PAST | C Омар=omar , | S2 који=RELATIVE | V2b је=AUXILIARY | T2 од=since априла=april | M2 једноставно=simply | V2 заборављао=forget:заборављати | V2c да=LINKER покоси=cut:покосити | O2 траву=grass .
      clauses: 2=in-C
  questions:
    - Зашто град није направио ливаду? | Није имао новца. | Није имао земљишта. | Сумњао је у извештај.
    - Зашто је Омар победио? | Није косио траву. | Посадио је руже. | Купио је пчеле.

careful-claims:
  title: Опрезне тврдње
  patterns:
    tendencies-and-appearances:
      name: Склоности и утисци
      shape:
        - S обично V
        - S је склон да V
        - чини се да S V
      notes: tendency-with(обично) tendency-with(склон) seeming-with(чини_се_да)
    partial-denial:
      name: Делимично одрицање
      shape:
        - S није нужно C
        - није да S V
      notes: partial-denial-with(није_нужно) partial-denial-with(није_да)
      forms:
        - није увек, није сасвим, није све
  sentences:
    tendencies-and-appearances.1:
      say: S људи=people са=with седелачким=sedentary пословима=job | T обично=usually>tend@tendency-with(обично) | V пате=suffer | O од=from:од болова=pain у=in леђима=back-body и=and умора=fatigue .
      also:
        - T S V O / S V T O / O T V S
        - људи са седелачким пословима обично пате од умора и болова у леђима.
      not: обично пате > обично патити / обично пати @verb-agrees / обични пате @adverb-with(-о)
    tendencies-and-appearances.2:
      say: V чини=seem:чинити_се@seeming-with(чини_се_да) | X се=REFLEXIVE | L2 да=that-clause | S2 нови=new лек=medicine | V2 ублажава=alleviate | O2 бол=pain | V3 не=not>without изазивајући=cause:изазивати+CONVERB | O3 озбиљна=serious нежељена_дејства=side-effect .
      clauses: 2=O 3=under-2
      also: S2 , V X , V2 O2 V3 O3 / V X L2 S2 , V3 O3 , V2 O2 / V X L2 S2 O2 V2 V3 O3 ~L2
      not: чини се да > се чини да @clitic-second / чини себе да @reflexive-verb(се) / чине се да @word-never-changes(чини_се)
    tendencies-and-appearances.3:
      say: C склона=tend@tendency-with(склона) | V сам=be+i | Vb да=LINKER верујем=trust | O [ својој=my:свој ] интуицији=intuition | L2 кад=when-link | V2 морам=must+i | M2@adverb-before-verb брзо=quickly | V2b да=LINKER одлучим=decide .
      also:
        - C V Vb O L2 (V2 V2b M2 / M2 V2 V2b) / L2 V2 (M2 V2b) , C V Vb O
        - склона сам да верујем својој интуицији кад морам да брзо одлучим.
        - кад морам да брзо одлучим, склона сам да верујем својој интуицији.
        - C V , L2 V2 (M2 V2b) , Vb O / L2 M2 V2 V2b , C V Vb O
    tendencies-and-appearances.4:
      say: V изгледа=look-seem>seem@seeming-with(изгледа_да) | L2 да=that-clause | S2 ова=this слика=painting | V2 приказује=portray | O2 сељачку=peasant:сељачки породицу=family | S3 која=RELATIVE | X3 се=REFLEXIVE | V3 враћа=return:враћати_се | P3 с=from:са њиве=field .
      clauses: 2=O 3=in-O2
      also: (S2 , V , / V L2 S2 / S2 V L2) V2 O2 S3 X3 (V3 P3) ~L2
      not: изгледа да > изгледа се да @word-not-needed(се) / изгледају да @word-never-changes(изгледа) / изгледа што @word-for-this-sense(да,што)
    tendencies-and-appearances.5:
      say: S ученици=student:ученик | V су=be | C склонији=tend+COMPARATIVE>more+likely@tendency-with(склон) | O сањарењу=daydream+VERBAL_NOUN | L2 кад=when-link | V2 су=be | S2 часови=lesson | C2 дуги=long и=and монотони=monotonous .
      also:
        - L2 V2 S2 C2 , S V (C O) / S V O C L2 V2 S2 C2 / S V , L2 V2 S2 C2 , C O
        - ученици су склонији сањарењу кад су часови монотони и дуги.
        - кад су часови монотони и дуги, ученици су склонији сањарењу.
    partial-denial.1:
      say: S скупи=expensive материјали=material | V нису=be+not | X@partial-denial-with(нису_нужно) нужно=necessarily | C издржљивији=durable+COMPARATIVE | M од=than:од јефтиних=cheap .
      also: V (S X) C M / M S V X C
      not: нису нужно > не су нужно / су не нужно @negative-in-verb / нису нужни @adverb-with(-о)
    partial-denial.2:
      say: V није=be+not@partial-denial-with(није_да) | L2 да=that-clause | V2 сам=be+i | C2 цинична=cynical , | X3 само=only>simply | E3 ми=i+DATIVE | V3 требају=need | S3 веродостојни=credible докази=evidence .
      clauses: 2=C 3=main
      not: није да сам > не је да сам @negative-in-verb / није сам @word-needed(да) / нисам да сам @fixed-expression(није_да)
    partial-denial.3:
      say: V@partial-denial-with(није_све) није=be+not | C етично=ethical | S све=everything | O2 што=RELATIVE | S2 фирма=company | V2 може=can | M2@adverb-before-verb легално=legally | V2b да=LINKER уради=do:урадити .
      clauses: 2=in-S
      also:
        - V C S O2 S2 (M2 V2-V2b) / V S O2 S2 (M2 V2 V2b / V2 (M2 V2b)) C
        - није етично све што фирма може да легално уради.
        - није све што фирма може да легално уради етично.
        - V S C O2 S2 (M2 V2 V2b / V2 (M2 V2b))
    partial-denial.4:
      say: V нисмо=be+not+we | M сасвим=entirely@partial-denial-with(нисмо_сасвим) | C уверени=convinced | L2 да=that-clause | S2 предности=advantage | V2 претежу=outweigh | O2 над=over:над недостацима=drawback .
      clauses: 2=O
      also: V C M L2 S2 V2 O2
    partial-denial.5:
      say: S најупућенији=knowledgeable+SUPERLATIVE стручњаци=expert | V нису=be+not | T@partial-denial-with(нису_увек) увек=always | C [ и=also:и ] најбољи=good+SUPERLATIVE наставници=teacher .
      also: V (S T) C
      not: нису увек > не су увек / су не увек @negative-in-verb / није увек @verb-agrees
    story.1:
      say: M забринут=apprehensive , | S Лео=leo | Vb је=AUXILIARY | V замолио=ask-request | O Сару=sara | Ob за=for искрено=candid мишљење=opinion о=about првом=first поглављу=chapter свог=his:свој романа=novel .
    story.2:
      say: V није=be+not | L2 да=that-clause | V2 је=be | S2 поглавље=chapter | C2 лоше=bad , | L3 али=but | S3 твоја=your јунакиња=heroine | V3 уме=can:умети>tend | V3b да=LINKER буде=be+PRESENT | C3 страшно=terribly саркастична=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S то=that | V није=be+not | X нужно=necessarily | C мана=flaw , | L2 јер=because | S2 она=she | X2 уз_то=also:уз_то | T2 сваки=every дан=day | V2 спасава=save | O2 животе=life .
    story.4:
      say: S Сара=sara | Vb је=AUXILIARY | V наставила=continue | Vc да=LINKER чита=read | L2 и=and | V2 открила=discover | L3 да=that-clause | S3 јунакиња=heroine | V3 има=have | O3 заборавног=forgetful мужа=husband с=with гитаром=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X кад_боље_размислим=on-reflection , | V делује=seem+she | C као=as веома=very проницљива=perceptive жена=woman с=with бескрајним=immense стрпљењем=patience .
  questions:
    - Шта Сара испрва критикује? | Јунакињин сарказам. | Спору радњу. | Дуге описе.
    - Зашто Сара мења мишљење? | Препознаје себе. | Лео прерађује поглавље. | Омар хвали књигу.

negotiating:
  title: Преговори
  patterns:
    setting-terms:
      name: Постављање услова
      shape: S ће V O под условом да S V
      notes: provided-with(под_условом_да) verb-form-after(под_условом_да,PRESENT)
    taking-precautions:
      name: Мере опреза
      shape:
        - V O за случај да S V
        - S V O , иначе ће V
      notes: in-case-with(за_случај_да) otherwise-with(иначе)
  sentences:
    setting-terms.1:
      say: V потписаћемо=sign+FUTURE+we | O уговор=contract | L2 под_условом=on-condition-that@provided-with(под_условом_да) да=that-clause | V2 поправите=repair+you:ви | O2 водоводне_инсталације=plumbing .
      also: L2 V2 O2 , V O
      not: да поправите > поправите @word-needed(да) / да поправили / да поправити @verb-form-after(под_условом_да,PRESENT)
    setting-terms.2:
      say: V заменићу=swap+FUTURE+i | O смену=shift | M с=with тобом=you | L2 под_условом=provided-that@provided-with(под_условом_да) да=that-clause | T2 унапред=beforehand | V2 кажеш=tell:казати+you | R2 менаџерки=manager:менаџерка .
      also: V (O M) L2 (T2 V2 R2) / L2 (T2 V2 R2) , V (O M)
    setting-terms.3:
      say: S посетиоци=visitor | V смеју=may-allowed | Vb да=LINKER уђу=enter | P у=into лабораторију=laboratory | L2 под_условом=on-condition-that@provided-with(под_условом_да) да=that-clause | V2 поштују=comply+they | O2 правила=rule безбедности=safety .
      also:
        - L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P
        - (S V P Vb / P S V Vb / S P V Vb) L2 V2 O2
      not: поштују > поштовати / поштовали @verb-form-after(под_условом_да,PRESENT) / поштује @verb-agrees
    setting-terms.4:
      say: V завештала=bequeath | Vb је=AUXILIARY+she | O [ своју=her:свој ] кућу=house | R граду=town | L2 под_условом=on-condition-that@provided-with(под_условом_да) да=that-clause | V2 постане=become | C2 библиотека=library .
      also: (V Vb R O / O Vb (V R) / R Vb V O) L2 V2 C2 / L2 V2 C2 , (V Vb (O R) / O Vb V R)
    setting-terms.5:
      say: S банка=bank | Vb ће=FUTURE | V финансирати=finance-verb | O пројекат=project | L2 под_условом=provided-that@provided-with(под_условом_да) да=that-clause | O2 га=it:он+ACCUSATIVE | V2 надгледа=oversee | S2@new-subject-last искусан=experienced инжењер=engineer .
      also:
        - S Vb (V O) L2 O2 (V2 S2) / L2 O2 (V2 S2) , S Vb V O
        - O Vb (S V) L2 O2 (V2 S2) / S Vb , L2 O2 (V2 S2) , V O
      not: да га надгледа > да надгледа га @clitic-second / га надгледа @word-needed(да) / да га надгледао @verb-form-after(под_условом_да,PRESENT)
    taking-precautions.1:
      say: V сачувајте=keep:сачувати+IMPERATIVE | O примерак=copy уговора=agreement | L2 за_случај=in-case@in-case-with(за_случај_да) да=that-clause | X2 се=REFLEXIVE | S2 извођач=contractor | V2 предомисли=change-mind .
      also: L2 X2 (S2 V2) , (V O) / (V O) L2 X2 (S2 V2)
      not: предомисли > предомислити / предомислиће @verb-form-after(за_случај_да,PRESENT) / предомисле @verb-agrees
    taking-precautions.2:
      say: T данас=today | V морамо=must+we | L да=LINKER | Vb потврдимо=confirm | O резервацију=booking , | L2 иначе=otherwise@otherwise-with(иначе) | V2b ћемо=FUTURE+we | V2 изгубити=forfeit | O2 капару=deposit .
      clauses: 2=main
      also: (V L (T Vb O) / (T V) L Vb O / O (V T) L Vb / O V L (Vb T) / V O T L Vb / V O L Vb T) , L2 V2b (V2 O2)
      not: иначе ћемо изгубити > ћемо иначе изгубити @clitic-second / иначе изгубити @word-needed(ћемо) / осим ћемо изгубити @otherwise-with(иначе)
    taking-precautions.3:
      say: V донела=bring | Vb сам=AUXILIARY+i | O неколико=a-few узорака=sample | L2 за_случај=in-case@in-case-with(за_случај_да) да=that-clause | S2 клијенти=client | V2 желе=want | V2b да=LINKER упореде=compare | O2 боје=color .
      also: L2 S2 V2 V2b O2 , (V Vb O / O Vb V) / O Vb V L2 S2 V2 V2b O2
      not: да клијенти желе > клијенти желе @word-needed(да) / да клијенти желели / да клијенти желети @verb-form-after(за_случај_да,PRESENT)
    taking-precautions.4:
      say: P на=on>at овој=this пијаци=market | V мораш=must+you | L да=LINKER | X се=REFLEXIVE | Vb ценкаш=haggle , | L2 иначе=otherwise@otherwise-with(иначе) | V2b ћеш=FUTURE+you | V2 платити=pay | M2 дупло=twice:дупло [ више=more ] .
      clauses: 2=main
      also: (P V L X Vb / V P L X Vb / V L X (P Vb)) , L2 V2b (V2 M2)
    taking-precautions.5:
      say: X [ молим_вас=please ] , | M јасно=clearly | V формулишите=formulate+IMPERATIVE | O [ своје=your:свој ] захтеве=requirement , | L2 иначе=otherwise@otherwise-with(иначе) | V2b ће=FUTURE | T2 од=from:од почетка=outset | V2 бити=be+INFINITIVE>exist | S2@existing-thing-after-verb неспоразума=misunderstanding .
      clauses: 2=main
      also:
        - X , (M V O) , L2 V2b (T2 V2 S2)
        - (M V O) , X , L2 V2b (T2 V2 S2)
    story.1:
      say: S Мија=mia | Vb је=AUXILIARY | V желела=want | Vc да=LINKER изнајми=rent-verb | O празну=empty радионицу=workshop господина_Силве=mr-silva , | L2 али=but | X2 се=REFLEXIVE | V2 бојала=fear-verb | L3 да=that-clause | V3b ће=FUTURE | S3 цена=price | V3 бити=be+INFINITIVE | C3 превисока=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V припремила=prepare | Vb је=AUXILIARY+she | O разрађен=elaborate говор=speech | L2 за_случај_да=in-case | V2 мора=must+she | L2b да=LINKER | X2 се=REFLEXIVE | V2b ценка=haggle | M2 с=with њим=he .
    story.3:
      say: V можете=can+you:ви>may-allowed+you | L да=LINKER | O је=it:она+ACCUSATIVE | Vb користите=use | M бесплатно=for-free , | L2 под_условом_да=on-condition-that | T2 недељом=sunday | V2 пијете=drink+you:ви | O2 чај=tea | M2 са=with мном=i .
    story.4:
      say: V морате=must+you:ви | R ми=i+DATIVE | Vb дозволити=let | Vc да=LINKER доносим=bring:доносити | O колаче=cake:колач , | L2 иначе=otherwise | V2 не=not могу=can+i | V2b да=LINKER прихватим=accept | O2 вашу=your:ваш понуду=offer-noun .
      clauses: 2=main
    story.5:
      say: S њихов=their недељни=sunday:недељни чај=tea | V постао=become | Vb је=AUXILIARY | C једини=only-adj састанак=meeting>appointment | P2 на=on>for који=RELATIVE | S2 Мија=mia | T2 никада=never | V2b није=not+AUXILIARY | V2 закаснила=late:закаснити .
      clauses: 2=in-C
  questions:
    - Шта господин Силва жели заузврат? | Друштво недељом. | Помоћ у башти. | Малу кирију.
    - На чему Мија инсистира? | Да доноси колаче. | Да окречи зидове. | Да потпишу уговор.

drama:
  title: Драма
  patterns:
    instant-succession:
      name: Један догађај одмах за другим
      shape: тек што је S V , S је V
      notes: as-soon-as-with(тек_што) perfective-for-whole clitic-second
    not-until-then:
      name: Тек тада, не раније
      shape:
        - тек кад S V , S V
        - S неће V док S не V
      notes: only-after-with(тек) empty-negative(док)
  sentences:
    instant-succession.1:
      say: L2 тек=no-sooner@as-soon-as-with(тек_што) што=no-sooner+PART | V2b смо=AUXILIARY+we | V2 ушли=enter>climb | P2 у=into кану=canoe , | V@verb-first-no-subject почео=begin | Vb је=AUXILIARY+it:он | Vc да=LINKER тоне=sink-verb .
      also:
        - L2 V2b P2 V2 , V Vb Vc
        - тек што смо ушли, кану је почео да тоне.
      not: тек што смо ушли > што тек смо ушли @fixed-expression(тек_што) / тек што ушли смо @clitic-second / тек што ушли @word-needed(смо)
    instant-succession.2:
      say: L2 тек=no-sooner@as-soon-as-with(тек_што) што=no-sooner+PART | V2b је=AUXILIARY | S2 олуја=storm | V2 стигла=reach | P2 до=to:до града=town , | S светла=light-lamp | Vb су=AUXILIARY | V почела=begin | Vc да=LINKER трепере=flicker .
      also:
        - L2 V2b (S2 V2 P2 / P2 V2 S2) , (S Vb V Vc / V Vb (Vc S))
        - S2 L2 V2b V2 P2 , S Vb V Vc
    instant-succession.3:
      say: L2 тек=hardly@as-soon-as-with(тек_што) што=hardly+PART | V2b сам=AUXILIARY+i | V2 отворио=open | O2 капију=gate , | V@verb-before-new-subject напала=attack | O ме=i+ACCUSATIVE | Vb је=AUXILIARY | S@new-subject-last бесна=ferocious гуска=goose .
      also: L2 V2b (V2 O2) , (S O Vb V / V O Vb S)
      not: напала ме је > ме је напала @clitic-second / напала је ме @clitic-cluster / напао ме је @verb-agrees-gender
    instant-succession.4:
      say: L2 тек=no-sooner@as-soon-as-with(тек_што) што=no-sooner+PART | V2b су=AUXILIARY+they | V2 купили=buy | O2 акције=share-stock , | S цена=price | X се=REFLEXIVE | V стрмоглавила=plummet .
      also: L2 V2b (V2 O2) , (S X V / V X S)
      not: тек што > тек да / тек него / што тек @fixed-expression(тек_што)
    instant-succession.5:
      say: L2 тек=no-sooner>barely@as-soon-as-with(тек_што) што=no-sooner+PART | V2b је=AUXILIARY | S2 Том=tom | V2 ставио=put | O2 рибу=fish | P2 на=on сто=table , | S мачка=cat | Vb је=AUXILIARY | V скочила=pounce | P на=on њу=it:она .
      also: (L2 V2b S2 / S2 L2 V2b) (V2 O2 P2) , (S Vb (V P) / P Vb V S / V Vb (S P))
    not-until-then.1:
      say: L2 тек=only:тек@only-after-with(тек) кад=when-link>after | V2b сам=AUXILIARY+i | V2 платио=pay , | V схватио=realize | Vb сам=AUXILIARY+i | M3 колико=how-much>how | V3b сам=AUXILIARY+i | V3 био=be+PAST | C3 наиван=naive .
      clauses: 3=O
      also: V Vb M3 V3b (V3 C3) L2 V2b V2 / L2 V2b V2 , V Vb M3 V3b C3 V3 / M3 V3b V3 C3 V Vb L2 V2b V2
      not: тек кад сам платио > тек сам платио кад @fixed-expression(тек_кад) / тек кад платио сам @clitic-second / тек кад платио @word-needed(сам)
    not-until-then.2:
      say: L2 тек=only:тек>not+until@only-after-with(тек) кад=when-link | X2 се=REFLEXIVE | S2 магла=fog | V2 разишла=clear-disperse , | V угледали=see:угледати | Vb смо=AUXILIARY+we | O силуету=silhouette замка=castle .
      also:
        - (V Vb O / O (Vb V)) L2 X2 (S2 V2) / L2 X2 V2 S2 , V Vb O
        - L2 X2 (S2 V2) , O Vb V
      not: угледали смо > смо угледали @clitic-second / не угледали смо @word-not-needed(не) / угледали @word-needed(смо)
    not-until-then.3:
      say: T тек=only:тек@only-after-with(тек) после=after дуге=long истраге=investigation | S директор=director | Vb је=AUXILIARY | V признао=admit | L2 да=that-clause | V2b је=AUXILIARY | V2 примао=take:примати | O2 мито=bribe .
      clauses: 2=O
      also:
        - (T (Vb S) V / S Vb (T V) / T Vb V S) L2 V2b (V2 O2) / S Vb V L2 V2b V2 O2 T
        - тек је после дуге истраге директор признао да је примао мито.
    not-until-then.4:
      say: S ово=this семе=seed | Vb неће=not+FUTURE | V проклијати=sprout | L2 [ све=until+PART ] док=until | S2 земља=soil | V2 не=until+PART@empty-negative(док) буде=be+PRESENT | C2 довољно=enough топла=warm .
      also: L2 S2 V2 C2 , (S Vb) V / Vb S V L2 S2 V2 C2
      not: не буде > неће бити / не била @verb-form-after(док_не,PRESENT) / буде не @negation-before-verb
    not-until-then.5:
      say: L2 тек=only:тек@only-after-with(тек) кад=when-link | V2 стигнете=reach+you-plural | P2 на=to:на врх=summit , | V видећете=see+FUTURE+you-plural | O целу=whole панораму=panorama .
      also: (V O) L2 V2 P2
    story.1:
      say: L2 тек_што=no-sooner | V2b је=AUXILIARY | V2 стигао=reach | P2 до=to:до моста=bridge , | S Лео=leo | Vb је=AUXILIARY | P у=in реци=river | V угледао=see:угледати | O малу=small руку=hand .
    story.2:
      say: M инстинктивно=instinctively | Vb је=AUXILIARY+he | V скочио=plunge | P у=into ледену=icy воду=water | L2 и=and | M2 жестоко=fiercely | X2 се=REFLEXIVE | V2 борио=fight | O2 са=with>against струјом=current-water .
      clauses: 2=main
    story.3:
      say: L2 тек=only:тек кад=when-link>after | V2b је=AUXILIARY+he | V2 допливао=swim:допливати | P2 назад=back , | V приметио=notice | Vb је=AUXILIARY+he | L3 да=that-clause | V3b је=AUXILIARY+he | V3 спасио=rescue | O3 велику=large лутку=doll .
      clauses: 3=O
    story.4:
      say: S ситуација=situation | Vb је=AUXILIARY | V деловала=seem | C смешно=ludicrous | L2 све_док=until:све_док_не | R2 му=he+DATIVE | V2b није=not+AUXILIARY | V2 притрчала=run:притрчати | S2@new-subject-last Сарина=sara+POSSESSIVE уплакана=cry:уплакан>tear ћеркица=daughter:ћеркица .
    story.5:
      say: T цео=whole>all дан=day | V тражи=search+she | O ту=that лутку=doll , | L2 па=so | V2 си=be+you | T2 сада=now | C2 њен=her јунак=hero .
      clauses: 2=main
  questions:
    - Шта је Лео извукао из реке? | Лутку. | Дете. | Пса.
    - Кога је спасавање највише обрадовало? | Сарину ћерку. | Томову млађу сестру. | Мијину шефицу.

likeness:
  title: Сличност
  patterns:
    imagined-likeness:
      name: Поређење са замишљеним
      shape: S V као да S V
      notes: as-if-with(као_да) clitic-second
      forms:
        - знала је → као да је знала
    drawing-a-parallel:
      name: Повлачење паралеле
      shape: као што S V , тако и S V
      notes: just-as-with(као_што) fixed-pair(као_што,тако)
  sentences:
    imagined-likeness.1:
      say: V разговара=talk+he | M с=with колегама=colleague | L2 као=as-if@as-if-with(као_да) да=as-if+PART | V2 су=be+they | E2 му=he+DATIVE>his | C2 подређени=subordinate .
      also: (M V) L2 V2 E2 C2
      not: као да су му > као ако су му @as-if-with(као_да) / као су му @word-needed(да) / као да му су @clitic-cluster
    imagined-likeness.2:
      say: M самозадовољно=smugly | X се=REFLEXIVE | V осмехнула=smile+she , | L2 као=as-if@as-if-with(као_да) да=as-if+PART | V2b је=AUXILIARY+she | T2 од=from:од почетка=beginning | V2 знала=know | O2 одговор=answer-noun .
      also: (M X V / V X M) , L2 V2b (T2 V2 O2)
    imagined-likeness.3:
      say: M зашто=why | O ме=i+ACCUSATIVE | V гледаш=look+you | L2 као=as-if@as-if-with(као_да) да=as-if+PART | V2b сам=AUXILIARY+i | V2 рекао=say | O2 нешто=something нетактично=insensitive ?
      also: M O V L2 V2b O2 V2
      not: да сам рекао > ако сам рекао @as-if-with(као_да) / да рекао сам @clitic-second / сам рекао @word-needed(да)
    imagined-likeness.4:
      say: S стара=old веш-машина=washing-machine | V тутњи=rumble | L2 као=as-if@as-if-with(као_да) да=as-if+PART | P2 кроз=through кухињу=kitchen | V2 пролази=pass | S2@new-subject-last воз=train .
      also: (S V) L2 (P2 V2 S2)
    imagined-likeness.5:
      say: V трошимо=use:трошити+we | O воду=water | L2 као=as-if@as-if-with(као_да) да=as-if+PART | V2 су=be | S2 ресурси=resource наше=our планете=planet | C2 неограничени=limitless .
      also: (O V) L2 V2 (S2 C2)
      not: као да > као ако @as-if-with(као_да) / да као @fixed-expression(као_да) / као @word-needed(да)
    drawing-a-parallel.1:
      say: L2 као=just-as@just-as-with(као_што) што=just-as+PART | E2 тркачу=runner+DATIVE | V2 треба=need | S2 издржљивост=stamina , | L@correlative-opens-main(тако) тако=thus | E [ и=also:и ] писцу=writer+DATIVE | V треба=need | S стрпљење=patience .
      also:
        - E V S , L2 E2 V2 S2 / L2 E2 V2 S2 , E V S ~L
        - L2 E2 V2 S2 , L E S ~V
        - писцу треба стрпљење, као што и тркачу треба издржљивост.
        - писцу треба стрпљење као тркачу издржљивост.
      not: као што > као шта / што као @fixed-expression(као_што) / као @word-needed(што)
    drawing-a-parallel.2:
      say: L2 као=just-as@just-as-with(као_што) што=just-as+PART | S2 песма=song | V2 може=can | V2b да=LINKER пробуди=evoke | O2 успомене=memory-recollection , | L@correlative-opens-main(тако) тако=thus | O@stand-in-word(то) [ то=that ] | V може=can | S@new-subject-last и=also:и познат=familiar мирис=smell-noun .
      also:
        - L2 S2 V2 V2b O2 , L S V O / L2 S2 V2 V2b O2 , L S O V
        - L2 S2 V2 V2b O2 , L V O S / L2 O V2 S2 , L S V V2b O2
        - L2 S2 V2 V2b O2 , (O V) S ~L
        - познат мирис може да пробуди успомене, као што то може и песма.
        - и познат мирис може да пробуди успомене, као што то може песма.
    drawing-a-parallel.3:
      say: L2 као=just-as@just-as-with(као_што) што=just-as+PART | S2 паразити=parasite | V2 слабе=weaken | O2 дрво=tree , | L@correlative-opens-main(тако) тако=thus | S [ и=also:и ] обмана=deceit | V слаби=weaken | O пријатељство=friendship .
      also:
        - S V O , L2 S2 V2 O2 / L2 S2 V2 O2 , S V O ~L
        - L2 S2 V2 O2 , L S O / L2 S2 V2 O2 , L S O V ~V
        - обмана слаби пријатељство, као што и паразити слабе дрво.
      not: тако > такав / него / колико @fixed-pair(као_што,тако)
    drawing-a-parallel.4:
      say: L2 као=just-as@just-as-with(као_што) што=just-as+PART | V2b сам=AUXILIARY | S2 ја=i | V2 учила=learn:учити | M2 од=from:од [ своје=my:свој ] претходнице=predecessor:претходница , | L@correlative-opens-main(тако) тако=thus | Vb ћете=FUTURE | S [ и=also:и ] ви=you:ви | V учити=learn:учити | M од=from:од мене=i .
      also:
        - L2 V2b S2 (V2 M2) , L Vb S (V M) / S Vb V M , L2 V2b S2 V2 M2 / L2 V2b S2 V2 M2 , S Vb V M ~L
        - L2 V2b S2 (V2 M2) , L Vb S M / L2 V2b V2 M2 , L Vb S V M ~V ~S2
        - ви ћете учити од мене, као што сам и ја учила од своје претходнице.
        - као што сам и ја учила од своје претходнице, тако ћете ви учити од мене.
      not: што сам ја > што ја сам @clitic-second / сам ја @word-needed(што) / што ја @word-needed(сам)
    drawing-a-parallel.5:
      say: S деца=child | X се=REFLEXIVE | M у=in потрази=search:потрага за=for утехом=reassurance | V ослањају=rely | O на=on родитеље=parent , | L2 [ баш=exactly ] као=just-as@just-as-with(као_што) што=just-as+PART | X2 се=REFLEXIVE | S2 биљке=plant | V2 ослањају=rely | O2 на=on светлост=light .
      also:
        - (S X (M V-O) / M (S X) V O) , L2 X2 S2 V2 O2 / L2 X2 S2 V2 O2 , S X (M V-O)
        - деца се у потрази за утехом ослањају на родитеље, баш као биљке на светлост.
    story.1:
      say: S Томова=tom+POSSESSIVE нова=new приправница=apprentice:приправница | V зурила=stare | Vb је=AUXILIARY | P у=into свој=her:свој загорели=burn-intransitive>burn сос=sauce | L2 као_да=as-if | V2b је=AUXILIARY | V2 пропао=end-verb:пропасти | S2 свет=world .
    story.2:
      say: L2 као_што=just-as | S2 дете=child | V2 учи=learn:учити | V2b да=LINKER хода=walk:ходати | M2 падајући=fall:падати+CONVERB , | L@correlative-opens-main(тако) тако=thus | S и=also:и кувар=cook-noun | V учи=learn:учити | M на=on>through грешкама=mistake .
    story.3:
      say: V извадио=take-out | Vb је=AUXILIARY+he | O потпуно=completely црн=black тигањ=frying-pan , | V2 држећи=hold+CONVERB | O2 га=it:он | L3 као_да=as-if | V3 је=be | C3 скупоцени=precious:скупоцен драгуљ=gem .
      clauses: 3=under-2
    story.4:
      say: O ово=this | Vb сам=AUXILIARY+i | V спалио=burn | T свог=my:свој првог=first дана=day на=on месту=place>as кувара=cook-noun , | L2 а=and:а | S2 ватрогасци=firefighter | V2b су=AUXILIARY | V2 морали=must | V2c да=LINKER долазе=come:долазити | T2 двапут=twice .
      clauses: 2=main
    story.5:
      say: V насмејала=laugh:насмејати_се+she | X се=REFLEXIVE | L2 и=and | V2 почела=begin | M2 испочетка=again:испочетка , | L3 а=and:а | P3 изнад=over шпорета=stove | T3 сада=now | V3 висе=hang | S3@new-subject-last два=two црна=black тигања=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Зашто је приправница била узнемирена? | Загорео јој је сос. | Разбила је тањир. | Том је викао на њу.
    - Ко је уништио стари тигањ? | Том. | Омар. | Нина.

degrees:
  title: Нијансе
  patterns:
    even-less-likely:
      name: Искључивање још мање вероватног
      shape:
        - S не V ни O , а камоли O
        - S једва V , а камоли да V
      notes: let-alone-with(а_камоли) negative-concord(ни)
    correcting-an-impression:
      name: Исправљање погрешног утиска
      shape:
        - не само да S не V , него V
        - S није толико C колико C
      notes: far-from-with(не_само_да_не) not-so-much-with(не_толико) fixed-pair(толико,колико)
  sentences:
    even-less-likely.1:
      say: S Омар=omar | M једва=barely | V уме=can:умети | Vb да=LINKER скува=boil | O јаје=egg , | L2 а=let-alone+PART камоли=let-alone@let-alone-with(а_камоли) | V2 да=LINKER припреми=prepare | O2 компликовану=elaborate:компликован вечеру=dinner .
      also: (S M (O V) Vb / S O M V Vb / M S V Vb O) , L2 V2 O2
      not: а камоли > камоли а / али камоли / а камо @fixed-expression(а_камоли)
    even-less-likely.2:
      say: V немам=not+have+i | O времена=time | Vb да=LINKER прочитам=read:прочитати | Ob [ ни=even:ни ] синопсис=synopsis , | Oc а=let-alone+PART камоли=let-alone@let-alone-with(а_камоли) цео=whole сценарио=screenplay .
      also:
        - V O Ob Vb , Oc
        - немам времена ни да прочитам синопсис, а камоли цео сценарио.
    even-less-likely.3:
      say: V не=not можемо=can+we | R [ себи=self+DATIVE ] | Vb да=LINKER приуштимо=afford | O [ ни=even:ни ] стан=apartment у=in предграђу=suburb>suburban , | Ob а=let-alone+PART камоли=let-alone@let-alone-with(а_камоли) кућу=house на=on обали=waterfront .
      also:
        - (O V R Vb / V R O Vb / V Vb R O / R V Vb O) , Ob
        - не можемо да себи приуштимо ни стан у предграђу, а камоли кућу на обали.
      not: камоли кућу > камоли кућа / камоли кућом @object-case(ACCUSATIVE) / камо кућу @fixed-expression(а_камоли)
    even-less-likely.4:
      say: S [ чак=even ] ни=even:ни@negative-concord(ни) професионалац=professional-noun | Vb не=not би=CONDITIONAL | V могао=can | Vc да=LINKER ради=work | M с=with таквом=such прецизношћу=precision , | Sb@let-alone-with(а_камоли) а=let-alone+PART камоли=let-alone аматер=amateur .
      also:
        - S , Sb , Vb V Vc M / M Vb V Vc S , Sb / S Vb V M Vc , Sb
        - M S Vb V Vc , Sb
      not: не би > би @negative-concord(ни) / би не @word-before-word(не,би) / није би @negation-with(не)
    even-less-likely.5:
      say: T никада=never | Vb није=not+AUXILIARY+he | V показао=show | O [ никакво=none>any ] кајање=remorse , | L2 а=let-alone+PART камоли=let-alone@let-alone-with(а_камоли) [ да=that-clause ] | X2 се=REFLEXIVE | V2 извинио=apologize | M2 за=for [ своје=his:свој ] неопростиво=inexcusable понашање=behavior .
      also: ((T Vb) V O / Vb V T O) , L2 X2 (V2 M2)
    correcting-an-impression.1:
      say: S мештани=villager | L@far-from-with(не_само_да_нису) не_само_да=not+only>far-from | Vb нису=not+AUXILIARY | V били=be+PAST | C непријатељски_настројени=hostile:непријатељски_настројен , | L2 него=but-rather | V2b су=AUXILIARY | O2 нас=we+ACCUSATIVE | V2 позвали=invite | L3 да=LINKER | M3 [ с=with њима=they ] | V3 поделимо=share | O3 оброк=meal .
      clauses: 2=main 3=under-2
      also: (S L) Vb V C , L2 V2b O2 V2 L3 (M3 V3 O3)
      not: него су нас > него нас су @clitic-cluster / или су нас @fixed-pair(не_само_да,него) / него су нам @object-case(ACCUSATIVE)
    correcting-an-impression.2:
      say: S вредност=value овог=this прстена=ring | V није=be+not | C толико=so-degree:толико+much@not-so-much-with(није_толико) финансијска=financial | Cb колико=as:колико сентиментална=sentimental .
      also: V S C Cb
      not: колико > као / како / од @fixed-pair(толико,колико)
    correcting-an-impression.3:
      say: S ове=this бирократске=bureaucratic процедуре=procedure | L@far-from-with(не_само_да_не) не_само_да=not+only>far-from | V не=not штеде=save-economize | O време=time , | L2 него=but-rather | E2 [ нам=we+DATIVE>our ] | M2 страховито=enormously | V2 отежавају=complicate | O2 посао=work-noun .
      clauses: 2=main
      also: (S L) V O , L2 E2 (M2 V2 O2)
    correcting-an-impression.4:
      say: S њен=her успех=success | V није=be+not>come+not | X@not-so-much-with(није_толико) толико=so-degree:толико+much | C резултат=result среће=luck | Cb колико=as:колико савесног=conscientious рада=work-noun:рад .
      also:
        - њен успех није резултат толико среће колико савесног рада.
        - V S X C Cb
      not: колико > као / како / од @fixed-pair(толико,колико)
    correcting-an-impression.5:
      say: L2 далеко_од_тога=far-from@far-from-with(далеко_од_тога_да) да=that-clause | V2 је=be | C2 површна=superficial , | S ваша=your:ваш књига=book | V покреће=raise-question | O дубока=profound питања=question о=about неправди=injustice .
      also: L2 V2 S C2 , V O / S , L2 V2 C2 , V O
    story.1:
      say: T пре=before свог=her:свој првог=first јавног=public предавања=lecture | S Нина=nina | Vb није=not+AUXILIARY | V могла=can | L ни=even:ни да=LINKER | X се=REFLEXIVE | Vc опусти=relax:опустити_се , | L2 а_камоли=let-alone | V2 да=LINKER заспи=fall-asleep>sleep .
    story.2:
      say: V не=not бојим=fear-verb+i>afraid+i | X се=REFLEXIVE | O толико=so-degree:толико говора=speech>speak | Ob колико=as:колико питања=question оног=that:онај ексцентричног=eccentric професора=professor .
    story.3:
      say: M на=to:на њен=her ужас=dismay , | S професор=professor | X се=REFLEXIVE | V мрштио=frown | T током=throughout целог=whole предавања=lecture , | L2 а=and:а | T2 онда=then | V2b је=AUXILIARY | V2 подигао=raise | O2 руку=hand .
      clauses: 2=main
    story.4:
      say: L не_само_да=not+only>far-from | Vb није=not+AUXILIARY+he | V критиковао=criticize | O њено=her истраживање=research , | L2 него=but-rather | O2 га=it:оно | V2b је=AUXILIARY | V2 назвао=call-name | C2 проницљивим=insightful | L3 и=and | V3 понудио=offer | O3 сарадњу=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V мрштио=frown+he | X се=REFLEXIVE | L2 само=only зато_што=because:зато_што | V2b је=AUXILIARY | V2 оставио=leave-behind | O2 наочаре=glasses | P2 у=in возу=train .
  questions:
    - Шта је професор понудио? | Да сарађује с Нином. | Да објави њено предавање. | Да исправи њене грешке.
    - Зашто се професор мрштио? | Није имао наочаре. | Није добро чуо. | Болела га је глава.
