emphasis:
  title: Акценты
  patterns:
    singling-out:
      name: Как выделить человека или предмет
      shape:
        - именно S V O
        - именно P S V
      notes: single-out-with(именно) particle-before-focus(именно) emphasis-first
    leading-up:
      name: Как подвести к главному
      shape:
        - что E V , так это …
        - всё , что S V , — это …
        - больше всего O V S
      notes: lead-up-with(так_это) focus-last
  sentences:
    singling-out.1:
      say: S именно=precisely@single-out-with(именно) Нина=nina | V нашла=find:найти | O окаменелость=fossil | P около=near старого=old моста=bridge .
      also: S (V O P) / O S V P / P S V O / (O P) (S V) / O V P S
      not: именно Нина > была Нина кто @single-out-with(именно) / именно Нина которая @word-not-needed(которая) / именно Нину @subject-case(NOMINATIVE)
    singling-out.2:
      say: S именно=precisely@single-out-with(именно) простота=simplicity | V делает=make | O этот=this дизайн=design | C@complement-after-object таким=such>so-degree красивым=beautiful+INSTRUMENTAL .
      also:
        - S (V (O C) / O V C)
        - (O C) V S
        - O V C S
        - C V O S
      not: таким красивым > такой красивый / так красивым / таким красиво @complement-case(INSTRUMENTAL)
    singling-out.3:
      say: S именно=precisely@single-out-with(именно) вы=you:вы+POLITE | V ободрили=reassure:ободрить | O меня=i , | L2 когда=when-link | S2 я=i | V2 хотела=want | V2b закрыть=close:закрыть | O2 студию=studio .
      also:
        - (S (V O) / O (S V)) , L2 S2 V2 (V2b O2)
        - L2 S2 V2 (V2b O2) , (S (V O) / O (S V))
    singling-out.4:
      say: P@emphasis-first именно=precisely@single-out-with(именно) в=in Токио=tokyo | S мы=we | T впервые=first-time | M вместе=together>collaborate | V работали=work>collaborate | O над=over>on большим=large проектом=project .
      also:
        - P (S T) (M V O)
        - P S (M T V / V M T) O
        - (S T) (M V O) P
        - O S T (M V) P
      not: именно в > в именно @word-before-word(именно,в) / было в / самый в @single-out-with(именно)
    singling-out.5:
      say: O@topic-first коллег=colleague | V обижает=offend | S именно=precisely@single-out-with(именно) его=his сарказм=sarcasm , | Sb@focus-last а=but-rather не=not критика=criticism .
      also:
        - S , Sb , (V O)
        - S V O , Sb
        - V O S , Sb
        - коллег обижает не критика, а именно его сарказм.
        - коллег обижает не его критика, а именно сарказм.
        - его коллег обижает именно сарказм, а не критика.
        - именно сарказм, а не критика, обижает его коллег.
        - не критика, а именно его сарказм обижает коллег.
    leading-up.1:
      say: S2@opener-first(что) что=RELATIVE>what | E2 мне=i | V2 нужно=need , | L@correlative-opens-main(так_это) так_это=be+EMPHASIS@fixed-pair(что,так_это) | C просторная=spacious комната=room с=with хорошей=good вентиляцией=ventilation .
      clauses: 2=S
      not: что > который / чем / тот @lead-up-with(что)
    leading-up.2:
      say: M больше_всего=most:больше_всего@lead-up-with(больше_всего) | P в=in>about Нине=nina | O нас=we | V восхищает=admire:восхищать | S@focus-last [ её=her ] стойкость=resilience в=in трудные=difficult времена=times-period .
      also:
        - (M P O) V S
        - (M O) V P S
        - O V (M P) S
        - P O V M S
        - S V O (P M)
    leading-up.3:
      say: M больше_всего=most:больше_всего>what@lead-up-with(больше_всего) | O исследователей=researcher | V беспокоит=worry-someone | S@focus-last потеря=loss биоразнообразия=biodiversity в=in наших=our реках=river .
      also:
        - (M (O V) / O (M V) / V O M) S
        - S (M (O V) / O (M V) / V O M)
      not: исследователей > исследователи / исследователям / исследователями @object-case(ACCUSATIVE)
    leading-up.4:
      say: S всё=everything>all@lead-up-with(всё) , | O2 чего=RELATIVE+GENITIVE | S2 я=i | V2 хочу=want | T2 после=after нудного=tedious совещания=meeting , — | C [ это=this:это>be ] освежающая=refreshing прогулка=walk-noun .
      clauses: 2=in-S
      also:
        - T2 S , O2 S2 V2 , — C
        - S , O2 S2 T2 V2 , — C
        - освежающая прогулка — это всё, чего я хочу после нудного совещания.
        - после нудного совещания освежающая прогулка — это всё, чего я хочу.
      not: чего > которое / чему / чем @fixed-pair(всё,чего)
    leading-up.5:
      say: S первое=first>first-adv@lead-up-with(первое) , | O2 что=RELATIVE>what | E2 вам=you:вы+DATIVE | V2 следует=should | V2b сделать=do:сделать , — | V [ это=this:это>be ] отключить=unplug:отключить | O все=all>every приборы=appliance | P на=on>in кухне=kitchen .
      clauses: 2=in-S
      also: S , O2 (E2 V2) V2b , — V (O P)
    story.1:
      say: T каждое=every утро=morning | S господин_Силва=mr-silva | V обнаруживал=discover , | L2 что=that-clause | P2 из=from его=his сада=garden | V2 исчез=disappear:исчезнуть | S2@new-subject-last ещё_один=other:ещё_один росток=seedling:росток .
      clauses: 2=O
    story.2:
      say: S я=i | C уверен=certain , | L2 что=that-clause | O2@topic-first мои=my овощи=vegetable | V2 губит=destroy:губить | S2@focus-last именно=precisely ваша=your:ваш собака=dog .
      clauses: 2=O
    story.3:
      say: S Том=tom | M неохотно=reluctantly | V согласился=agree-consent:согласиться | Vb провести=spend-time:провести | O холодную=cold>chilly ночь=night , | V2 карауля=watch:караулить+CONVERB | O2 сад=garden | M2 вместе=together с=with ним=he .
    story.4:
      say: T в=at полночь=midnight | S они=they | V увидели=see:увидеть | X@particle-before-focus(не_что_иное_как) не=not что=what иное=other:иной , как=as | O армию=army улиток=snail , | V2@relative-after-noun марширующую=march-verb+PARTICIPLE | P2 к=toward салату=lettuce .
      clauses: 2=in-O
    story.5:
      say: T на=on следующий=next день=day | S собака=dog | V получила=receive:получить | O официальные=formal извинения=apology и=and огромную=enormous кость=bone .
  questions:
    - Кто губил овощи? | Улитки. | Голуби. | Собака Тома.
    - Что получила собака, кроме извинений? | Кость. | Мяч. | Одеяло.

whatever-happens:
  title: Что бы ни случилось
  patterns:
    no-matter-how:
      name: Когда степень не имеет значения
      shape:
        - как бы S ни V+л , S V
        - каким бы C ни был S , S V
      notes: no-matter-with(как_бы_ни) verb-form-after(бы,PAST) word-for-this-sense(ни,не)
      forms: как бы ни, сколько бы ни, каким бы ни
    covering-every-case:
      name: На все возможные случаи
      shape:
        - что бы ни V+л , S V
        - куда бы S ни V+л , S V
        - S V , V S или нет
      notes: no-matter-with(что_бы_ни) whether-or-not-with(или_нет) verb-form-after(бы,PAST)
      forms: кто бы ни, что бы ни, где бы ни, какой бы ни
  sentences:
    no-matter-how.1:
      say: M2@opener-first(как_бы) как=how бы=CONDITIONAL>no-matter@no-matter-with(как_бы_ни) | S2 Сара=sara | V2 ни=PARTICLE>no-matter устала=tired:устать , | S она=she | T всегда=always | C тактична=tactful | M с=with пациентами=patient .
      also:
        - M2 (S2 V2) , (S T (C M) / (S M) T C)
        - S2 T (C M) , M2 (S V2)
        - S2 , M2 S V2 , T (C M)
        - M2 S V2 , S2 T (C M)
      not: ни устала > не устала @word-for-this-sense(ни,не) / ни устанет / ни устать @verb-form-after(бы,PAST)
    no-matter-how.2:
      say: M2@opener-first(сколько_бы) сколько=how-much>how+much бы=CONDITIONAL>no-matter@no-matter-with(сколько_бы_ни) | S2 ты=you | R2 мне=i | V2 ни=PARTICLE>no-matter льстил=flatter , | S я=i | V не=not одолжу=lend:одолжить | R тебе=you | O [ свою=my:свой ] машину=car .
      also:
        - M2 S2 (R2 V2) , (S (V R) O / S (R O) V / O S (R V))
        - (S (V R) O / S (R O) V / O S (R V)) , M2 S2 (R2 V2)
      not: льстил > льстишь / льстить / польстишь @verb-form-after(бы,PAST)
    no-matter-how.3:
      say: T2@opener-first(как_бы) как=how бы=CONDITIONAL>no-matter@no-matter-with(как_бы_ни) часто=often | S2 мы=we | V2 ни=PARTICLE>no-matter убирали=clean-verb | O2 балкон=balcony , | S голуби=pigeon | T всегда=always | V возвращаются=return .
      also:
        - T2 S2 (V2 O2) , S (T V)
        - S (T V) , T2 S2 V2 O2
        - как бы мы часто ни убирали балкон, голуби всегда возвращаются.
        - голуби всегда возвращаются, как бы мы часто ни убирали балкон.
    no-matter-how.4:
      say: S журналист=journalist | V должен=must | Vb проверять=check | O каждый=every слух=rumor , | M2@opener-first(как_бы) как=how бы=CONDITIONAL>no-matter@no-matter-with(как_бы_ни) правдоподобно=plausible | S2 он=it:он | V2 ни=PARTICLE>no-matter звучал=sound-verb .
      also:
        - S V (Vb O) , M2 S2 V2
        - O , M2 S2 V2 , S V Vb
        - O S V Vb , M2 S2 V2
        - M2 S2 V2 , S V Vb O
        - журналист должен проверять каждый слух, как бы он правдоподобно ни звучал.
    no-matter-how.5:
      say: C2@opener-first(какой_бы) какой=which>how бы=CONDITIONAL>no-matter@no-matter-with(какой_бы_ни) пугающей=daunting | V2 ни=PARTICLE>no-matter казалась=seem | S2 задача=task , | S эти=this женщины=woman | O её=it:она | V выполнят=fulfill:выполнить>finish .
      also:
        - C2 (V2 S2) , S (O V)
        - S (O V) , C2 (V2 S2)
        - какой бы ни казалась пугающей задача, эти женщины её выполнят.
        - какой бы задача ни казалась пугающей, эти женщины её выполнят.
      not: ни казалась > не казалась @word-for-this-sense(ни,не) / ни кажется / ни казаться @verb-form-after(бы,PAST)
    covering-every-case.1:
      say: S2@opener-first(что_бы) что=what>whatever бы=CONDITIONAL@no-matter-with(что_бы_ни) | V2 ни=PARTICLE случилось=happen:случиться | P2 на=at:на работе=work-noun , | S ты=you | T всегда=always | V можешь=can | R мне=i | Vb довериться=confide:довериться .
      also:
        - S2 (V2 P2) , S (T V) (R Vb)
        - S (T V) (R Vb) , S2 (V2 P2)
        - S2 V2 P2 , (S R) T V Vb
      not: ни случилось > не случилось @word-for-this-sense(ни,не) / ни случится / ни случиться @verb-form-after(бы,PAST)
    covering-every-case.2:
      say: S2@opener-first(кто_бы) кто=who>whoever бы=CONDITIONAL@no-matter-with(кто_бы_ни) | V2 ни=PARTICLE придумал=design-verb:придумать | O2 этот=this хитроумный=ingenious механизм=mechanism , | S он=he | M много=much | V знал=know | O о=about часах=clock .
      also: S2 V2 O2 , (S (V M O) / O S (V M))
    covering-every-case.3:
      say: E нам=we | V придётся=must:прийтись | Vb оплатить=pay:оплатить | O счёт=invoice , | V2@emphasis-first нравится=like [ ли=whether ] | E2 нам=we | S2 результат=result | X2@whether-or-not-with(или_нет) или=or@whether-or-not-with(или_нет) нет=not:нет .
      also:
        - (E ((V-Vb O) / V-O-Vb) / O E (V Vb) / Vb O E V) , V2 (E2 S2) X2
        - V2 (E2 S2) X2 , (E ((V-Vb O) / V-O-Vb) / O E (V Vb) / Vb O E V)
        - (V-Vb O) , V2 E2 S2 X2 / V2 E2 S2 X2 , (V-Vb O) ~E
      not: или нет > или не / или ни / и нет @whether-or-not-with(или_нет)
    covering-every-case.4:
      say: P2@opener-first(куда_бы) куда=where-to>wherever бы=CONDITIONAL@no-matter-with(куда_бы_ни) | S2 Мия=mia | V2 ни=PARTICLE шла=go , | S она=she | V берёт=take | M с=with собой=self | O альбом=sketchbook и=and несколько=a-few карандашей=pencil .
      also:
        - P2 (S2 V2) , S (V M O)
        - S2 V (M O) , P2 (S V2)
        - P2 S V2 , S2 V M O
        - S2 , P2 S V2 , V M O
        - куда бы Мия ни шла, она берёт с собой несколько карандашей и альбом.
        - Мия берёт с собой несколько карандашей и альбом, куда бы она ни шла.
    covering-every-case.5:
      say: O2@opener-first(какой_бы) какой=which>whichever бы=CONDITIONAL@no-matter-with(какой_бы_ни) маршрут=itinerary | S2 вы=you:вы+POLITE | V2 ни=PARTICLE выбрали=choose:выбрать , | S вы=you:вы+POLITE | V проведёте=spend-time:провести | O две=two ночи=night | P на=on полуострове=peninsula .
      also:
        - O2 S2 V2 , (S (V O P) / O S V P / P S V O)
        - (S (V O P) / O S V P / P S V O) , O2 S2 V2
        - O2 S2 V2 , V (O P) ~S
        - какой бы вы маршрут ни выбрали, вы проведёте две ночи на полуострове.
        - какой бы вы ни выбрали маршрут, вы проведёте две ночи на полуострове.
        - какой бы вы маршрут ни выбрали, вы проведёте на полуострове две ночи.
        - какой бы вы ни выбрали маршрут, вы проведёте на полуострове две ночи.
      not: ни выбрали > не выбрали @word-for-this-sense(ни,не) / ни выберете / ни выбираете @verb-form-after(бы,PAST)
    story.1:
      say: S Омар=omar | V пообещал=promise:пообещать | R дочери=daughter , | L2 что=that-clause | V2 сыграет=play-music:сыграть | O2 на=on гитаре=guitar | P2 на=at:на её=her празднике=party:праздник , | S3 что=what>whatever бы=CONDITIONAL | V3 ни=PARTICLE случилось=happen:случиться .
      clauses: 2=O 3=under-2
    story.2:
      say: T в=in тот=that день=day | S он=he | V не=not мог=can | Vb найти=find:найти | O гитару=guitar , | M2@opener-first(сколько) сколько=how-much>how+hard-adv | V2 ни=PARTICLE>no-matter искал=search .
    story.3:
      say: V2@emphasis-first есть=exist:есть>have | E2 у=at:у тебя=you | S2 инструмент=instrument | X2@whether-or-not-with(или_нет) или=or нет=not:нет , | S десять=ten детей=child | V ждут=wait>expect | O концерта=concert .
    story.4:
      say: S он=he | V раздал=hand-out:раздать | O кастрюли=pot и=and деревянные=wooden ложки=spoon , | L2 и=and | S2 спонтанный=spontaneous концерт=concert | V2 имел=have>be | O2 феноменальный=phenomenal успех=success .
      clauses: 2=main
    story.5:
      say: S это=this:это>that | C лучшее=good+SUPERLATIVE , | S2 что=RELATIVE | T2 когда-либо=ever:когда-либо | V2 выходило=exit>come | P2 из=from>out твоих=your кастрюль=pot .
      clauses: 2=in-C
  questions:
    - Что случилось у Омара? | Он потерял гитару. | Он повредил руку. | Он забыл песни.
    - Что дети делали с кастрюлями? | Играли на них. | Варили в них суп. | Строили из них башню.

hindsight:
  title: Задним числом
  patterns:
    another-present:
      name: Как другое прошлое изменило бы настоящее
      shape: если бы S V+л , S бы сейчас V+л
      notes: mixed-condition unreal-past-with(если_бы) past-form-for-unreal
    deducing-the-past:
      name: Догадки о том, что произошло
      shape:
        - должно быть , S V+л
        - S мог V
        - S не мог V
      notes: past-deduction-with(должно_быть) past-deduction-with(мог)
  sentences:
    another-present.1:
      say: L2 если=if бы=CONDITIONAL@mixed-condition | S2 я=i | T2 вчера_вечером=last-night | V2 зарядил=charge-battery:зарядить | O2 телефон=phone , | S мы=we | X бы=CONDITIONAL | T сейчас=now | V не=not блуждали=lost:блуждать .
      also:
        - L2 (S2 (T2 V2 O2) / T2 S2 V2 O2) , (S X (T V) / S T V X / S V X T / T S (X V) / T X S V)
        - (S X (T V) / S T V X / T S (X V)) , L2 (S2 (T2 V2-O2) / T2 S2 V2 O2)
      not: блуждали > блуждаем / блуждать / будем блуждать @past-form-for-unreal
    another-present.2:
      say: L2 если=if бы=CONDITIONAL@mixed-condition | S2 ты=you | V2 надела=wear:надеть | O2 обувь=shoe:обувь получше=good+COMPARATIVE , | E у=at:у тебя=you | T сейчас=now | V не=not было=be>have | X бы=CONDITIONAL | S мозолей=blister .
      also:
        - L2 S2 V2 O2 , ((E T) (V-X S) / E V X (T S) / E X (T V) S / E X V S T / T E X V S / T X E V S / S (E T) V X)
        - ((E T) V X S / E X T V S / E V X (T S) / T E X V S) , L2 S2 V2 O2
      not: не было > нет / не будет @past-form-for-unreal / не были @word-never-changes(не_было)
    another-present.3:
      say: T сейчас=now>today | S он=he | V был=be | X@adverb-after-verb бы=CONDITIONAL@mixed-condition | C плотником=carpenter , | L2 если=if бы=CONDITIONAL | V2 закончил=finish:закончить | O2 обучение=apprenticeship:обучение .
      also:
        - ((T S) V X / S V X T / S X T V / T S X V) C , L2 (V2 O2)
        - L2 V2 O2 , ((T S) V X / S V X T / S X T V) C
        - L2 S V2 O2 , (T (V X) / V X T) C
        - S V X C T , L2 V2 O2
        - L2 V2 O2 , (S V X C T / T S X V C)
    another-present.4:
      say: L2 если=if бы=CONDITIONAL@mixed-condition | S2 они=they | V2 не=not растратили=squander:растратить | O2 наследство=inheritance , | S [ они=they ] | T до_сих_пор=still:до_сих_пор | V владели=own-verb | X бы=CONDITIONAL | O фруктовым_садом=orchard .
      also:
        - L2 S2 (V2 O2) , S (T V-X O)
        - S2 (T V X / X T V) O , L2 S V2 O2
        - L2 S2 V2 O2 , S T X V O
        - S2 T X V O , L2 S V2 O2
        - L2 S V2 O2 , S2 X T V O
      not: владели > владеют / владеть / будут владеть @past-form-for-unreal
    another-present.5:
      say: V@emphasis-first была=be | X бы=CONDITIONAL@mixed-condition | S Сара=sara | T сейчас=now>today | C врачом=doctor , | L2 если=if бы=CONDITIONAL | S2 [ её=her ] родители=parent | V2 не=not пожертвовали=sacrifice-verb:пожертвовать | O2 столь=so-degree:столь многим=much:многое ?
      also:
        - (V X (S T) / S V X T / S X T V / (S T) V X) C , L2 S2 (V2 O2)
        - L2 S2 (V2 O2) , (V X (S T) / S V X T / S X T V / (S T) V X) C
        - V X S C T , L2 S2 V2 O2
    deducing-the-past.1:
      say: X должно_быть=must-deduction@past-deduction-with(должно_быть) , | S кто-то=someone | V съел=eat:съесть | O торт=cake , | L2 потому_что=because | P2 везде=everywhere | S2@new-subject-last крошки=crumb .
      also: (X , (S (V O) / O (S V)) / S , X , (V O) / O , X , S V) , L2 (P2 S2)
      not: должно_быть > должен / нужно / надо @past-deduction-with(должно_быть)
    deducing-the-past.2:
      say: S срок_действия=expire:срок_действия твоего=your паспорта=passport | V не=not мог=can@past-deduction-with(не_мог) | Vb истечь=expire:истечь , | L2 ведь=because:ведь | S2 ты=you | V2 продлил=renew:продлить | O2 его=it:он | T2 только=only в=in прошлом=last-previous году=year .
      also:
        - S (V Vb) , (L2 S2) ((V2 O2) T2 / T2 (V2 O2) / O2 T2 V2)
        - S V Vb , L2 T2 S2 (V2 O2)
    deducing-the-past.3:
      say: S я=i | V мог=can>may@past-deduction-with(мог) | P куда-то=where-to:куда-то>misplace | Vb засунуть=misplace:засунуть | O чек=receipt , | L2 пока=while | V2 убирал=tidy-verb | P2 в=in кабинете=office:кабинет .
      also:
        - S V (P Vb O) , L2 (V2 P2)
        - L2 V2 P2 , S V (P Vb O)
        - L2 S V2 P2 , V (P Vb O)
        - O S V (P Vb) , L2 V2 P2
      not: засунуть > засунул / засуну / засунув @verb-form-after(мог,INFINITIVE)
    deducing-the-past.4:
      say: S батареи=radiator | C холодные=cold , | L2 так_что=so:так_что | T2 ночью=night+during , | X2 должно_быть=must-deduction@past-deduction-with(должно_быть) , | V2 отключилось=stop:отключиться | S2@new-subject-last отопление=heating .
      clauses: 2=main
      also: S C , L2 (, X2 , (T2 V2 S2) / S2 , X2 , (T2 V2) / T2 , X2 , (V2 S2) / (T2 S2) , X2 , V2)
      not: отключилось > отключиться / отключился @verb-agrees / отключило @transitive-pair(отключиться,отключить)
    deducing-the-past.5:
      say: S альпинисты=mountaineer | V могли=can>may@past-deduction-with(могли) | Vb повернуть_назад=turn-back:повернуть_назад | M из-за=because-of сложного=difficult:сложный рельефа=terrain:рельеф .
      also: S ((V-Vb M) / V-M-Vb) / M (S V-Vb)
    story.1:
      say: S Мия=mia | V нашла=find:найти | P у=at:у двери=door своей=her:свой студии=studio | O букет=bouquet фиалок=violet , | L2 но=but | S2 записки=note | V2 не=not>none было=be>exist .
      clauses: 2=main
    story.2:
      say: X должно_быть=must-deduction , | S какой-то=some:какой-то робкий=timid поклонник=admirer | V оставил=leave-behind:оставить | O их=they | R для=for тебя=you | L2 и=and | V2 убежал=run-away:убежать .
      clauses: 2=main
    story.3:
      say: L2 если=if бы=CONDITIONAL | S2 я=i | V2 пришла=come:прийти | P2 на=to:на работу=work-noun | T2 вовремя=on-time , | S я=i | X бы=CONDITIONAL | V знала=know , | C3 кто=who | S3 это=it .
      clauses: 3=O
    story.4:
      say: S они=they | V гадали=speculate | T весь=all:весь день=day , | L2 пока=until:пока | V2@verb-before-new-subject не=PART ворвался=rush-in:ворваться | S2 Омар=omar | M2 в_поисках=look-for:в_поисках своего=his:свой подарка=gift для=for Сары=sara .
    story.5:
      say: X должно_быть=must-deduction , | S я=i | V оставил=leave-behind:оставить | O цветы=flower | P здесь=here , | L2 когда=when-link>while | V2 завязывал=tie | O2 шнурок=shoelace !
  questions:
    - Кому на самом деле предназначались цветы? | Саре. | Мии. | Нине.
    - Зачем Омар, скорее всего, положил цветы? | Чтобы завязать шнурок. | Чтобы ответить на звонок. | Чтобы поискать ключи.

saying-it-briefly:
  title: Коротко и ёмко
  patterns:
    act-after-act:
      name: Как кратко связать одно действие с другим
      shape: V+в O , S V
      notes: linking-verb-form(изучив) after-with(-в) shared-subject
      forms:
        - изучить → изучив, собрать → собрав
        - столкнуться → столкнувшись
        - провести → проведя
    accompanying-circumstance:
      name: Что происходит одновременно
      shape: S V , V+я O
      notes: accompanying-with(-я) shared-subject
      forms:
        - сжимать → сжимая
        - вспоминать → вспоминая
        - ворчать → ворча
  sentences:
    act-after-act.1:
      say: M2 тщательно=carefully:тщательно>scrutinize | V2 изучив=examine:изучить+CONVERB>scrutinize@linking-verb-form(изучив) | O2 каждую=every страницу=page договора=contract , | S госпожа_Новак=ms-novak | T наконец=finally | O его=it:он | V подписала=sign:подписать .
      also:
        - (M2 V2) O2 , ((S T) (O V) / S O T V / S V O T)
        - S , (M2 V2) O2 , (T (O V) / V O T)
        - S T (O V) , M2 V2 O2
        - T , M2 V2 O2 , S (O V)
      not: изучив > изучить / изучен / изучение @form-needed(CONVERB)
    act-after-act.2:
      say: V2 проведя=spend-time:провести+CONVERB>grow-up@linking-verb-form(проведя) | O2 детство=youth:детство>grow-up | P2 в=in Канаде=canada , | S я=i | V привыкла=accustomed:привыкнуть | O к=to долгим=long:долгий холодным=cold зимам=winter .
      also:
        - V2 (O2 P2) , S (V O)
        - S , V2 (O2 P2) , (V O)
        - S V O , V2 (O2 P2)
        - проведя детство в Канаде, я привыкла к холодным долгим зимам.
        - я привыкла к холодным долгим зимам, проведя детство в Канаде.
    act-after-act.3:
      say: V2 отремонтировав=renovate:отремонтировать+CONVERB@linking-verb-form(отремонтировав) | O2 кухню=kitchen , | S мы=we | V остались=remain:остаться | C без=without>none денег=money на=for:на новую=new мебель=furniture .
      also:
        - S , V2 O2 , V C
        - S V C , V2 O2
      not: отремонтировав > отремонтировать / отремонтированы / имея отремонтировать @form-needed(CONVERB)
    act-after-act.4:
      say: V2 собрав=collect:собрать+CONVERB@linking-verb-form(собрав) | O2 достаточно=enough образцов=specimen , | S исследовательницы=researcher:исследовательница | V вернулись=return:вернуться | P в=to:в лабораторию=laboratory .
      also:
        - V2 O2 , S (V P)
        - S , V2 O2 , V P
        - S V P , V2 O2
      not: собрав > собрать / собраны / собранные @form-needed(CONVERB)
    act-after-act.5:
      say: T2 однажды=once:однажды | V2 столкнувшись=collide:столкнуться+CONVERB>cheat-swindle@linking-verb-form(столкнувшись) | O2 с=with обманом=deceit>cheat-swindle , | S Том=tom | T теперь=now:теперь | V остерегается=wary:остерегаться | O необычно=unusually дешёвых=cheap предложений=offer-noun .
      also:
        - (T2 V2 O2 / V2 (T2 O2)) , (S T) V O
        - S , (T2 V2) O2 , T V O
        - (S T) V O , (T2 V2) O2
        - T , (T2 V2) O2 , S V O
    accompanying-circumstance.1:
      say: S Лео=leo | V бежал=run | P по=along:по платформе=platform , | V2 сжимая=clutch+CONVERB@accompanying-with(сжимая) | P2 в=in руке=hand | O2 билет=ticket .
      also:
        - S (V P) , V2 (P2 O2)
        - V2 (P2 O2) , S V P
        - S , V2 (P2 O2) , V P
        - P V S , V2 (P2 O2)
      not: сжимая > сжимать / сжимаемый / сжатый @form-needed(CONVERB)
    accompanying-circumstance.2:
      say: S мы=we | V ждали=wait | O последний=last автобус=bus , | V2 не=not>numb чувствуя=feel+CONVERB>numb@accompanying-with(не_чувствуя) | O2 пальцев=finger | M2 от=because-of:от холода=cold-noun .
      also:
        - S (V O) , (V2 O2 M2)
        - V2 (O2 M2) , S V O
        - S , V2 (O2 M2) , V O
    accompanying-circumstance.3:
      say: S два=two пожилых=elderly друга=friend | V сидели=sit | P в=in саду=garden , | V2 вспоминая=reminisce+CONVERB@accompanying-with(вспоминая) | O2 [ свою=their:свой ] молодость=youth .
      also:
        - (S (V P) / P (S V)) , V2 O2
        - V2 O2 , S V P
        - S , V2 O2 , V P
      not: вспоминая > вспоминать / вспоминающий / воспоминание @form-needed(CONVERB)
    accompanying-circumstance.4:
      say: S [ я=i ] | V не=not могу=can | Vb сосредоточиться=concentrate | O на=on работе=work-noun , | L2 когда=when-link>with@accompanying-with(когда) | P2 за=behind>outside-of окном=window | V2 сигналят=honk | S2@new-subject-last машины=car .
      also:
        - (S ((V-Vb O) / V-O-Vb) / O (S V-Vb)) , L2 (P2 V2 S2)
        - L2 (P2 V2 S2) , S V (Vb O)
    accompanying-circumstance.5:
      say: S пассажиры=passenger | V выходили=exit>leave | P из=from душного=stuffy поезда=train , | V2 ворча=grumble+CONVERB@accompanying-with(ворча) | M2 из-за=because-of>about долгой=long:долгий задержки=delay .
      also:
        - (S (V P) / P (S V)) , V2 M2
        - V2 M2 , S V P
        - S , V2 M2 , V P
      not: ворча > ворчать / ворчащий / ворчание @form-needed(CONVERB)
    story.1:
      say: V2 закрыв=close:закрыть+CONVERB>closed | O2 ресторан=restaurant | T2 на=for:на ночь=night , | S Том=tom | V услышал=hear:услышать , | L3 как=as | P3 среди=among коробок=box | S3 что-то=something | V3 шуршит=rustle:шуршать .
      clauses: 3=O
    story.2:
      say: M с=with колотящимся=pound-beat+PARTICIPLE сердцем=heart и=and со=with сковородой=frying-pan в=in руке=hand | S он=he | V стал=start:стать | Vb красться=creep | P на=toward:на шум=noise .
    story.3:
      say: M вместо=instead-of вора=thief | S он=he | V нашёл=find:найти | O бездомного=stray котёнка=kitten , | V2@relative-after-noun грызущего=gnaw+PARTICIPLE | O2 кусок=piece хлеба=bread .
      clauses: 2=in-O
    story.4:
      say: V2 съев=eat:съесть+CONVERB | O2 лучшую=good+SUPERLATIVE рыбу=fish Тома=tom , | S маленький=small гость=guest | V заснул=fall-asleep:заснуть | P в=in его=his колпаке=hat:колпак .
    story.5:
      say: T теперь=now:теперь | S крошечный=tiny гурман=gourmet | V ужинает=dine | P там=there | Tb каждый=every вечер=evening | L2 и=and | T2 ещё=yet ни_разу=never:ни_разу | V2 не=not оплатил=pay:оплатить | O2 счёт=bill .
      clauses: 2=main
  questions:
    - Кто шуршал среди коробок? | Котёнок. | Вор. | Ёж.
    - Где заснул гость? | В колпаке Тома. | В коробке. | На сковороде.

reports:
  title: Отчёты
  patterns:
    naming-an-action:
      name: Действие как предмет
      shape:
        - S+ние … V O
        - S+ция … V O
      notes: action-as-noun-with(-ние) owner-after-thing owner-case(GENITIVE)
      forms:
        - открыть вид → открытие вида
        - реставрировать мост → реставрация моста
        - снести театр → снос театра
    formal-links:
      name: Связки официального стиля
      shape:
        - ввиду M S V
        - в соответствии с M S V
      notes: formal-link-with(ввиду) preposition-takes-case(ввиду,GENITIVE) preposition-takes-case(в_связи_с,INSTRUMENTAL)
      forms:
        - ввиду повреждений, по поводу счёта
        - в связи с неисправностью
        - с точки зрения стоимости
  sentences:
    naming-an-action.1:
      say: S реставрация=restoration@action-as-noun-with(реставрация) старого=old моста=bridge+GENITIVE | V займёт=take-time:занять | T не_менее=at-least:не_менее двух=two лет=year .
      also: S (V T) / T (S V)
      not: старого моста > старый мост / старому мосту / старым мостом @owner-case(GENITIVE)
    naming-an-action.2:
      say: S снос=demolition@action-as-noun-with(снос) театра=theater+GENITIVE | V вызвал=provoke:вызвать | O волну=wave жалоб=complaint [ от=from:от ] местных=local жителей=resident .
      also: O V S
      not: снос театра > снести театра @action-as-noun-with(снос) / снос театр / снос театру @owner-case(GENITIVE)
    naming-an-action.3:
      say: S регулярная=regular проверка=inspection@action-as-noun-with(проверка) оборудования=equipment+GENITIVE | M существенно=substantially | V снижает=reduce:снижать | O вероятность=likelihood аварии=accident .
      also:
        - S V (M O)
        - O M V S
    naming-an-action.4:
      say: S наше=our сотрудничество=collaboration с=with университетом=university | V привело=lead-to:привести | O к=to открытию=discovery@action-as-noun-with(открытие) нового=new вида=species+GENITIVE .
      also:
        - O V S
        - наше с университетом сотрудничество привело к открытию нового вида.
      not: открытию > открыть @action-as-noun-with(открытие) / открытие / открытия @preposition-takes-case(к,DATIVE)
    naming-an-action.5:
      say: S приостановка=suspension@action-as-noun-with(приостановка) паромного=ferry:паромный сообщения=service-transport | V оставила=leave-in-state:оставить | O несколько=a-few деревень=village | C@complement-after-object в=in полной=full>completely изоляции=isolated:изоляция .
      also: S V C O
    formal-links.1:
      say: M@manner-first ввиду=in-view-of@formal-link-with(ввиду) повреждения=damage:повреждение конструкций=structural:конструкция | S библиотека=library | V останется=remain:остаться | C закрытой=closed | T на_неопределённый_срок=indefinitely .
      also:
        - (M S) (V-C T)
        - S (V-C T) M
        - S V C M T
      not: повреждения > повреждение / повреждению / повреждением @preposition-takes-case(ввиду,GENITIVE)
    formal-links.2:
      say: S [ я=i ] | V пишу=write | R [ вам=you:вы+DATIVE ] | M по_поводу=with-regard-to:по_поводу@formal-link-with(по_поводу) счёта=invoice , | O2 который=RELATIVE | S2 вы=you:вы+POLITE | V2 прислали=send:прислать | T2 на=on прошлой=last-previous неделе=week .
      clauses: 2=in-M
      also: S (V R) M , O2 (S2 (V2 T2) / T2 S2 V2)
    formal-links.3:
      say: M@manner-first в_связи_с=owing-to:в_связи_с@formal-link-with(в_связи_с) технической=technical неисправностью=malfunction | E нам=we | V пришлось=must:прийтись | Vb перенести=postpone:перенести | O ваш=your:ваш приём=appointment .
      also: (M E) V (Vb O) / E V (Vb O) M / E V M Vb O / O E V Vb M / M O E V Vb
      not: технической неисправностью > техническая неисправность / техническую неисправность / технической неисправности @preposition-takes-case(в_связи_с,INSTRUMENTAL)
    formal-links.4:
      say: M@manner-first в_соответствии_с=in-accordance-with@formal-link-with(в_соответствии_с) новыми=new правилами=rule | S все=all заявители=applicant | V должны=must | Vb отвечать=answer>meet-satisfy | O единым=same:единый критериям=criterion .
      also:
        - S (M V-Vb-O)
        - S V M Vb O
      not: новыми правилами > новые правила / новых правил / новым правилам @preposition-takes-case(в_соответствии_с,INSTRUMENTAL)
    formal-links.5:
      say: M@manner-first с_точки_зрения=in-terms-of@formal-link-with(с_точки_зрения) стоимости=cost-noun | S разница=difference между=between двумя=two вариантами=option | C ничтожна=negligible .
      also: S (M C)
    story.1:
      say: S отчёт=report Нины=nina | V показал=show:показать , | L2 что=that-clause | S2 удаление=removal дикой=wild растительности=vegetation | V2 вредит=harm-verb>detrimental | R2 городским=urban>town пчёлам=bee .
      clauses: 2=O
    story.2:
      say: M@manner-first с_учётом=in-view-of:с_учётом этих=this результатов=result | S я=i | V рекомендую=recommend | Vb создать=create:создать | O луг=meadow , | P2 где=where-link | V2 смогут=can:смочь | V2b разрастаться=flourish:разрастаться | S2@new-subject-last полевые_цветы=wildflower .
      clauses: 2=in-O
    story.3:
      say: M@manner-first вследствие=owing-to финансовых=financial ограничений=constraint | S город=town | V смог=can:смочь | Vb предложить=offer:предложить | O лишь=only:лишь приз=prize за=for:за сад=garden с=with наибольшим=most:наибольший количеством=amount пчёл=bee .
    story.4:
      say: T после=after методичного=methodical осмотра=inspection:осмотр сорока=forty садов=garden | S судьи=judge-contest | V объявили=announce:объявить | O своё=their:свой решение=decision .
    story.5:
      say: C@topic-first победителем=winner | V стал=become:стать>be | S@new-subject-last Омар=omar , | S2 который=RELATIVE | T2 с=since апреля=april | X2 просто=simply | V2 забывал=forget | V2b косить=cut:косить | O2 траву=grass .
      clauses: 2=in-S
  questions:
    - Почему город не создал луг? | Не хватало денег. | Не хватало земли. | Отчёт вызвал сомнения.
    - Почему победил Омар? | Он не косил траву. | Он посадил розы. | Он купил пчёл.

careful-claims:
  title: Осторожные утверждения
  patterns:
    tendencies-and-appearances:
      name: Склонности и впечатления
      shape:
        - S склонен V
        - S , как правило , V
        - S , по-видимому , V
      notes: tendency-with(склонен) tendency-with(как_правило) seeming-with(по-видимому)
      forms: он склонен, она склонна, они склонны
    partial-denial:
      name: Частичное отрицание
      shape:
        - S не всегда C
        - не всё , что … , C
        - не то чтобы S V+л , просто …
      notes: partial-denial-with(не_всегда) partial-denial-with(не_то_чтобы) negation-before-denied
  sentences:
    tendencies-and-appearances.1:
      say: S люди=people с=with сидячей=sedentary работой=job , | X как_правило=generally>tend+generally@tendency-with(как_правило) , | V страдают=suffer | M от=from:от боли=pain в=in спине=back-body и=and усталости=fatigue .
      also:
        - X , S V M
        - S V , X , M
        - M , X , V S
        - люди с сидячей работой, как правило, страдают от усталости и боли в спине.
        - как правило, люди с сидячей работой страдают от усталости и боли в спине.
    tendencies-and-appearances.2:
      say: S новое=new лекарство=medicine , | X по-видимому=seem:по-видимому@seeming-with(по-видимому) , | V облегчает=alleviate | O боль=pain , | V2 не=not>without вызывая=cause+CONVERB | O2 серьёзных=serious побочных_эффектов=side-effect .
      also:
        - X , S V O , V2 O2
        - S , X , V2 O2 , V O
      not: по-видимому > выглядит / появляется / видимый @seeming-with(по-видимому)
    tendencies-and-appearances.3:
      say: S я=i | V склонна=tend:склонен@tendency-with(склонна) | Vb доверять=trust | O [ своей=my:свой ] интуиции=intuition , | L2 когда=when-link | V2 нужно=must:нужно | M2 быстро=quickly | V2b принять_решение=decide:принять_решение .
      also:
        - S V (Vb O) , L2 (V2 M2 V2b)
        - L2 (V2 M2 V2b) , S V (Vb O)
      not: склонна доверять > склонен доверять @form-matches-speaker / склонна доверие / склонна доверяя @verb-form-after(склонна,INFINITIVE)
    tendencies-and-appearances.4:
      say: P на=on этой=this картине=painting , | X похоже=seem:похоже@seeming-with(похоже) , | V изображена=portray:изобразить+PASSIVE | S@new-subject-last семья=family крестьян=peasant , | V2@relative-after-noun возвращающаяся=return+PARTICIPLE | P2 с=from:с поля=field .
      clauses: 2=in-S
      also:
        - X , P V S , V2 P2
        - P V , X , S , V2 P2
        - (X , P / P , X ,) V V2 P2 S
    tendencies-and-appearances.5:
      say: S ученики=student:ученик | T чаще=often+more>more+likely@tendency-with(чаще) | V витают_в_облаках=daydream:витать_в_облаках , | L2 когда=when-link | S2 уроки=lesson | C2 длинные=long и=and однообразные=monotonous .
      also:
        - S (T V) , L2 S2 C2
        - L2 S2 C2 , S (T V)
        - ученики чаще витают в облаках, когда уроки однообразные и длинные.
        - когда уроки однообразные и длинные, ученики чаще витают в облаках.
      not: чаще > более чаще @word-not-needed(более) / частее @form-of-word(часто,чаще) / частый @tendency-with(чаще)
    partial-denial.1:
      say: S дорогие=expensive материалы=material | X не=not@partial-denial-with(не_обязательно) обязательно=necessarily | C прочнее=durable+more | M дешёвых=cheap+than .
      also: X S C M
      not: не обязательно > нет обязательно / ни обязательно / не обязательный @partial-denial-with(не_обязательно)
    partial-denial.2:
      say: X@particle-first(не_то_чтобы) не_то_чтобы=not+that-clause@partial-denial-with(не_то_чтобы) | S я=i | V [ была=be ] | C цинична=cynical , | X2 просто=simply | E2 мне=i | V2 нужны=need | S2 достоверные=credible доказательства=evidence .
      clauses: 2=main
      also: (X S) V C , (X2 E2) V2 S2
    partial-denial.3:
      say: S не=not@partial-denial-with(не_всё) всё=everything , | O2 что=RELATIVE | S2 компания=company | V2 может=can | V2b делать=do | M2 по_закону=legally , | C этично=ethical .
      clauses: 2=in-S
      also:
        - S , O2 (S2 ((V2-V2b M2) / V2-M2-V2b) / M2 (S2 V2-V2b)) , C
        - C S , O2 (S2 ((V2-V2b M2) / V2-M2-V2b) / M2 (S2 V2-V2b))
      not: не всё > нет всё / ни всё / всё не @partial-denial-with(не_всё)
    partial-denial.4:
      say: S мы=we | M не=not@partial-denial-with(не_вполне) вполне=entirely:вполне | C убеждены=convinced [ в=in том=that ] , | L2 что=that-clause | S2 преимущества=advantage | V2 перевешивают=outweigh | O2 недостатки=drawback .
      clauses: 2=O
    partial-denial.5:
      say: S самые=most знающие=knowledgeable эксперты=expert — | T не=not@partial-denial-with(не_всегда) всегда=always | C лучшие=good+SUPERLATIVE учителя=teacher .
      also: T S — C
      not: не всегда > нет всегда / ни всегда / не никогда @partial-denial-with(не_всегда)
    story.1:
      say: M@manner-first с_тревогой=apprehensive:с_тревогой | S Лео=leo | V попросил=ask-request:попросить | O Сару=sara | Vb высказать=express:высказать | Ob откровенное=candid мнение=opinion о=about>of первой=first главе=chapter его=his романа=novel .
    story.2:
      say: X@particle-first(не_то_чтобы) не_то_чтобы=not+that-clause | S глава=chapter | V была=be | C плохой=bad , | L2 но=but | S2 твоя=your героиня=heroine | V2 бывает=be:бывать>tend+be | C2 ужасно=terribly язвительной=sarcastic .
      clauses: 2=main
    story.3:
      say: S это=this:это>that | X не=not обязательно=necessarily | C недостаток=flaw , | L2 ведь=because:ведь | S2 она=she | X2 к_тому_же=also:к_тому_же | T2 каждый=every день=day | V2 спасает=save | O2 жизни=life .
    story.4:
      say: S Сара=sara | V продолжила=continue:продолжить | Vb читать=read | L2 и=and | V2 обнаружила=discover:обнаружить , | L3 что=that-clause | E3 у=at:у героини=heroine | V3 есть=exist:есть>have | S3 забывчивый=forgetful муж=husband с=with гитарой=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X если_подумать=on-reflection , | S она=she | V кажется=seem | C очень=very проницательной=perceptive женщиной=woman с=with огромным=immense терпением=patience .
  questions:
    - Что Сара критикует вначале? | Язвительность героини. | Затянутый сюжет. | Длинные описания.
    - Почему Сара меняет мнение? | Она узнаёт себя. | Лео переписывает главу. | Омар хвалит книгу.

negotiating:
  title: Переговоры
  patterns:
    setting-terms:
      name: Условия соглашения
      shape: S V при условии , что S V
      notes: provided-with(при_условии) fixed-pair(при_условии,что) tense-matches-time
    taking-precautions:
      name: Меры предосторожности
      shape:
        - S V на случай , если S V
        - S V , иначе S V
      notes: in-case-with(на_случай) otherwise-with(иначе) tense-matches-time
  sentences:
    setting-terms.1:
      say: S мы=we | V подпишем=sign:подписать | O договор=contract | L2 при_условии=on-condition-that@provided-with(при_условии) , что=that-clause | S2 вы=you:вы+POLITE | V2 отремонтируете=repair:отремонтировать | O2 водопровод=plumbing .
      also:
        - (S (V O) / O S V) L2 S2 (V2 O2)
        - L2 S2 (V2 O2) , S (V O)
      not: что > чем / как / который @fixed-pair(при_условии,что)
    setting-terms.2:
      say: S [ я=i ] | V поменяюсь=swap:поменяться | M с=with тобой=you | O сменами=shift | L2 при_условии=provided-that@provided-with(при_условии) , что=that-clause | S2 ты=you | T2 заранее=beforehand | V2 предупредишь=warn:предупредить>tell | O2 менеджера=manager .
      also:
        - S (V M O) L2 S2 (T2 V2 O2)
        - L2 S2 (T2 V2 O2) , S (V M O)
    setting-terms.3:
      say: S посетители=visitor | V могут=can>may-allowed | Vb входить=enter | P в=into лабораторию=laboratory | L2 при_условии=on-condition-that@provided-with(при_условии) , что=that-clause | S2 они=they | V2 соблюдают=comply | O2 правила=rule безопасности=safety .
      also:
        - (S ((V-Vb P) / V-P-Vb) / P (S V-Vb)) L2 S2 V2 O2
        - L2 S2 V2 O2 , S V Vb P
        - L2 S V2 O2 , S2 V Vb P
        - Vb P S V L2 S2 V2 O2
        - (S V (Vb P) / P S V Vb / Vb P S V) L2 V2 O2 ~S2
      not: соблюдают > соблюдать / соблюдая / соблюдает @verb-agrees
    setting-terms.4:
      say: S она=she | V завещала=bequeath | O [ свой=her:свой ] дом=house | R городу=town+to | L2 при_условии=on-condition-that@provided-with(при_условии) , что=that-clause | S2 он=it:он | V2 станет=become:стать | C2 библиотекой=library .
      also:
        - (S (V O R) / O S (V R) / R S V O) L2 S2 V2 C2
        - L2 S2 V2 C2 , S V (O R)
      not: что > чем / как / который @fixed-pair(при_условии,что)
    setting-terms.5:
      say: S банк=bank | V профинансирует=finance-verb:профинансировать | O проект=project | L2 при_условии=provided-that@provided-with(при_условии) , что=that-clause | O2 его=it:он | V2 будет=FUTURE | V2b курировать=oversee | S2@new-subject-last опытный=experienced инженер=engineer .
      also:
        - S V O L2 (O2 (V2 V2b) S2 / V2b O2 V2 S2 / S2 V2 (O2 V2b))
        - L2 (O2 V2 V2b S2 / V2b O2 V2 S2 / S2 V2 (O2 V2b)) , S V O
    taking-precautions.1:
      say: V сохраните=keep:сохранить+IMPERATIVE | O экземпляр=copy соглашения=agreement | L2 на_случай=in-case@in-case-with(на_случай) , если=if | S2 подрядчик=contractor | V2 передумает=change-mind .
      also:
        - O V L2 S2 V2
        - L2 S2 V2 , (V O)
      not: если > ли / чтобы / чем @fixed-pair(на_случай,если)
    taking-precautions.2:
      say: E нам=we | V нужно=must:нужно | Vb подтвердить=confirm:подтвердить | O бронирование=booking | T сегодня=today , | L2 иначе=otherwise@otherwise-with(иначе) | S2 [ мы=we ] | V2 лишимся=forfeit:лишиться | O2 залога=deposit .
      clauses: 2=main
      also: (E ((V-Vb O T) / (V-O-Vb T) / V T (Vb O)) / O E ((V-Vb T) / V-T-Vb) / T E ((V-Vb O) / V-O-Vb) / Vb O E V T) , L2 S2 (V2 O2)
      not: иначе > кроме / другой / вместо @otherwise-with(иначе)
    taking-precautions.3:
      say: S я=i | V принесла=bring:принести | O несколько=a-few образцов=sample | L2 на_случай=in-case@in-case-with(на_случай) , если=if | S2 клиенты=client | V2 захотят=want:захотеть | V2b сравнить=compare:сравнить | O2 цвета=color .
      also:
        - S (V O) L2 S2 V2 (V2b O2)
        - L2 S2 V2 V2b O2 , S V O
    taking-precautions.4:
      say: P на=at:на этом=this рынке=market | V надо=must:надо | Vb торговаться=haggle , | L2 иначе=otherwise@otherwise-with(иначе) | S2 [ ты=you ] | V2 заплатишь=pay:заплатить | M2 вдвое=twice:вдвое больше=more>much .
      clauses: 2=main
      also: (P V Vb) , L2 S2 (V2 M2)
      not: заплатишь > заплатила @tense-matches-time / заплатить @verb-agrees / будешь заплатить @word-not-needed(будешь)
    taking-precautions.5:
      say: X пожалуйста=please , | M чётко=clearly | V сформулируйте=formulate:сформулировать+IMPERATIVE | O [ свои=your:свой ] требования=requirement , | L2 иначе=otherwise@otherwise-with(иначе) | S2 недоразумения=misunderstanding | V2 возникнут=arise:возникнуть>exist | T2 с=from:с самого=most начала=outset .
      clauses: 2=main
      also: (X , (M V-O) / X , V M O / V , X , (M O) / M V , X , O / (M V-O) , X) , L2 (S2 V2 T2)
    story.1:
      say: S Мия=mia | V хотела=want | Vb снять=rent-verb:снять | O пустующую=empty:пустовать+PARTICIPLE мастерскую=workshop господина_Силвы=mr-silva , | L2 но=but | V2 боялась=fear-verb , | L3 что=that-clause | S3 цена=price | V3 окажется=turn-out:оказаться>be | C3 непомерной=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S она=she | V подготовила=prepare:подготовить | O обстоятельную=elaborate:обстоятельный речь=speech | L2 на_случай=in-case , если=if | V2 придётся=must:прийтись | M2 с=with ним=he | V2b торговаться=haggle .
    story.3:
      say: V можете=can+you:вы>may-allowed+you | Vb пользоваться=use:пользоваться | O ею=it:она | M бесплатно=for-free | L2 при_условии=on-condition-that , что=that-clause | T2 по=on:по воскресеньям=sunday | V2 будете=FUTURE | V2b пить=drink | M2 со=with мной=i | O2 чай=tea .
    story.4:
      say: S вы=you:вы | V должны=must | Vb разрешить=let:разрешить | R мне=i | Vc приносить=bring | O торт=cake , | L2 иначе=otherwise | S2 я=i | V2 не=not смогу=can:смочь | V2b принять=accept:принять | O2 ваше=your:ваш предложение=offer-noun .
      clauses: 2=main
    story.5:
      say: S их=their воскресное=sunday:воскресный чаепитие=tea:чаепитие | V стало=become:стать | C единственной=only-adj встречей=appointment:встреча , | P2 на=for:на которую=RELATIVE | S2 Мия=mia | T2 никогда=never | V2 не=not опаздывала=late:опаздывать .
      clauses: 2=in-C
  questions:
    - Чего господин Силва хочет взамен? | Общения по воскресеньям. | Помощи в саду. | Небольшой арендной платы.
    - На чём настаивает Мия? | Она будет приносить торт. | Она покрасит стены. | Они подпишут договор.

drama:
  title: Драматизм
  patterns:
    instant-succession:
      name: Одно событие сразу за другим
      shape:
        - не успел S V , как S V
        - едва S V , как S V
        - стоило E V , как S V
      notes: as-soon-as-with(едва) fixed-pair(не_успел,как) fixed-pair(стоило,как)
    not-until-then:
      name: Только тогда, и не раньше
      shape:
        - только когда S V , S V
        - только после T S V
      notes: only-after-with(только) particle-before-focus(только) until-with(пока_не)
  sentences:
    instant-succession.1:
      say: V2@opener-first(не_успели) не=not>no-sooner успели=manage:успеть>no-sooner@as-soon-as-with(не_успели) | S2 мы=we | V2b забраться=climb:забраться | P2 в=into каноэ=canoe , | L@correlative-opens-main(как) как=as>than | S оно=it:оно | V начало=begin:начать | Vb тонуть=sink-verb .
      also: (V2 S2) (V2b P2) , L S V Vb
      not: как > чем / что / чтобы @fixed-pair(не_успели,как)
    instant-succession.2:
      say: L2 едва=no-sooner@as-soon-as-with(едва) | S2 буря=storm | V2 достигла=reach:достичь | O2 города=town , | L@correlative-opens-main(как) как=as>than | S свет=light-lamp | V начал=begin:начать | Vb мигать=flicker:мигать .
      also:
        - (L2 S2) V2 O2 , L (S V-Vb)
        - свет начал мигать, едва буря достигла города.
        - L2 S2 V2 O2 , (S V-Vb) ~L
    instant-succession.3:
      say: L2 едва=hardly@as-soon-as-with(едва) | S2 я=i | V2 открыл=open:открыть | O2 ворота=gate , | L@correlative-opens-main(как) как=as>when-link | O на=on меня=i | V напал=attack:напасть | S@new-subject-last свирепый=ferocious гусь=goose .
      also:
        - (L2 S2) V2 O2 , L (S (V O) / O (S V))
        - на меня напал свирепый гусь, едва я открыл ворота.
        - свирепый гусь напал на меня, едва я открыл ворота.
        - L2 S2 V2 O2 , (S (V O) / O V S) ~L
      not: как > чем / что / чтобы @fixed-pair(едва,как)
    instant-succession.4:
      say: V2@opener-first(стоило) стоило=cost>no-sooner@as-soon-as-with(стоило) | E2 им=they+DATIVE | V2b купить=buy:купить | O2 акции=share-stock , | L@correlative-opens-main(как) как=as>than | S цена=price | V рухнула=plummet:рухнуть .
      also:
        - (V2 E2) (V2b O2) , L (S V)
        - цена рухнула, стоило им купить акции.
        - V2 E2 (V2b O2) , (S V) ~L
      not: им купить > они купить @experiencer-case(DATIVE) / им купят / им купив @verb-form-after(стоило,INFINITIVE)
    instant-succession.5:
      say: V2@opener-first(не_успел) не=not>barely успел=manage:успеть>barely@as-soon-as-with(не_успел) | S2 Том=tom | V2b положить=put:положить | O2 рыбу=fish | P2 на=on стол=table , | L@correlative-opens-main(как) как=as>when-link | O на=on неё=it:она | V набросилась=pounce:наброситься | S@new-subject-last кошка=cat .
      also: (V2 S2) V2b (O2 P2) , L (S (V O) / O (S V))
    not-until-then.1:
      say: X2@particle-before-focus(только) только=only@only-after-with(только) | V2 заплатив=pay:заплатить+CONVERB+after , | S я=i | V осознал=realize:осознать , | M3 насколько=how:насколько | V3 был=be | C3 наивен=naive .
      clauses: 3=O
      also:
        - X2 V2 , (S V) , M3 (V3 C3)
        - S V , M3 (V3 C3) , X2 V2
        - M3 S V3 C3 , V , X2 V2
        - X2 V2 , V , M3 S V3 C3
        - S , X2 V2 , V , M3 V3 C3
      not: заплатив > заплатить / заплачен / после заплатить @form-needed(CONVERB)
    not-until-then.2:
      say: L2 только=only>not@only-after-with(только_когда) когда=when-link>until | S2 туман=fog | V2 рассеялся=clear-disperse:рассеяться , | S мы=we | V увидели=see:увидеть | O силуэт=silhouette замка=castle .
      also:
        - L2 (S2 V2) , S V O
        - (S (V O) / O S V) , L2 (S2 V2)
    not-until-then.3:
      say: T только=only@only-after-with(только_после) после=after долгого=long:долгий расследования=investigation | S директор=director | V признался=admit:признаться | O в=in получении=receive:получение>take взяток=bribe .
      also: S (V O T) / O S (V T) / T S (V O) / T V S O
      not: долгого расследования > долгое расследование / долгому расследованию / долгим расследованием @preposition-takes-case(после,GENITIVE)
    not-until-then.4:
      say: S эти=this семена=seed | V не=not прорастут=sprout:прорасти , | L2 пока=until:пока@until-with(пока_не) | S2 почва=soil | V2 не=PART@empty-negative(пока) станет=become:стать>be | C2 достаточно=enough тёплой=warm .
      also:
        - L2 S2 V2 C2 , S V
        - S , L2 S2 V2 C2 , V
      not: пока > до @word-for-this-sense(пока,до) / перед / после @until-with(пока_не)
    not-until-then.5:
      say: L2 только=only@only-after-with(только_когда) когда=when-link | S2 [ вы=you-plural ] | V2 достигнете=reach:достичь | O2 вершины=summit , | S вы=you-plural | V увидите=see:увидеть | O всю=whole панораму=panorama .
      also:
        - (S (V O) / O S V) , L2 S2 V2 O2
        - только когда вы достигнете вершины, увидите всю панораму.
    story.1:
      say: L2 едва=no-sooner | S2 Лео=leo | V2 дошёл=reach:дойти | P2 до=to:до моста=bridge , | L@correlative-opens-main(как) как=as>than | V увидел=see:увидеть | P в=in реке=river | O маленькую=small руку=hand .
    story.2:
      say: S он=he | M инстинктивно=instinctively | V бросился=plunge:броситься | P в=into ледяную=icy воду=water | L2 и=and | V2 стал=start:стать | M2 яростно=fiercely | V2b бороться=fight | O2 с=with>against течением=current-water .
      clauses: 2=main
    story.3:
      say: X2@particle-before-focus(только) только=only | V2 приплыв=swim:приплыть+CONVERB+after | P2 обратно=back , | S он=he | V заметил=notice:заметить , | L3 что=that-clause | V3 спас=rescue:спасти | O3 большую=large куклу=doll .
      clauses: 3=O
    story.4:
      say: S ситуация=situation | V казалась=seem | C нелепой=ludicrous , | L2 пока=until:пока | P2 к=toward нему=he | M2 в=in слезах=tear | V2@verb-before-new-subject не=PART подбежала=run:подбежать+come | S2@new-subject-last маленькая=small дочь=daughter Сары=sara .
    story.5:
      say: S она=she | T весь=all:весь день=day | V искала=search | O эту=this>that куклу=doll , | L2 так_что=so:так_что | T2 теперь=now:теперь | S2 ты=you | C2 её=her герой=hero .
      clauses: 2=main
  questions:
    - Что Лео вытащил из реки? | Куклу. | Ребёнка. | Собаку.
    - Кто больше всех обрадовался спасению? | Дочь Сары. | Младшая сестра Тома. | Начальница Мии.

likeness:
  title: Сходство
  patterns:
    imagined-likeness:
      name: Сравнение с воображаемым
      shape:
        - S V так , как будто S V
        - S V , словно S V
      notes: as-if-with(как_будто) as-if-with(словно) clause-after-main
    drawing-a-parallel:
      name: Как провести параллель
      shape:
        - как S V , так и S V
        - S V , подобно тому как S V
      notes: just-as-with(как) fixed-pair(как,так_и) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S он=he | V разговаривает=talk | M с=with коллегами=colleague | Mb [ так=thus:так ] , | L2 как_будто=as-if@as-if-with(как_будто) | S2 они=they | C2 его=his подчинённые=subordinate .
      also: (S (V M Mb / M (V Mb) / Mb (V M)) / M S (V Mb) / V S M Mb) , L2 S2 C2
      not: как_будто > как если / чем / подобно @as-if-with(как_будто)
    imagined-likeness.2:
      say: S она=she | M самодовольно=smugly | V улыбнулась=smile:улыбнуться , | L2 словно=as-if:словно@as-if-with(словно) | T2 с=from:с [ самого=most ] начала=beginning | V2 знала=know | O2 ответ=answer-noun .
      also: S (M V) , L2 (T2 V2 O2)
    imagined-likeness.3:
      say: M почему=why | S ты=you | V смотришь=look | O на=at:на меня=i | Mb [ так=thus:так ] , | L2 как_будто=as-if@as-if-with(как_будто) | S2 я=i | V2 сказал=say | O2 что-то=something бестактное=insensitive ?
      also: (M S) (V O Mb) , L2 S2 (V2 O2)
    imagined-likeness.4:
      say: S старая=old стиральная_машина=washing-machine | V грохочет=rumble | M [ так=thus:так ] , | L2 словно=as-if:словно@as-if-with(словно) | P2 через=through кухню=kitchen | V2 проходит=pass | S2@new-subject-last поезд=train .
      also: S (V M) , L2 (S2 (V2 P2) / P2 (S2 V2))
      not: словно > подобно / похожий / чем @as-if-with(словно)
    imagined-likeness.5:
      say: S мы=we | V расходуем=use:расходовать | O воду=water | M [ так=thus:так ] , | L2 как_будто=as-if@as-if-with(как_будто) | S2 ресурсы=resource [ нашей=our ] планеты=planet | C2 безграничны=limitless .
      also: (S (V O M / O (V M) / M V O) / O S (V M)) , L2 S2 C2
      not: как_будто > как если / чем / подобно @as-if-with(как_будто)
    drawing-a-parallel.1:
      say: L2 как=as>just-as@just-as-with(как) | E2 бегуну=runner | V2 нужна=need | S2 выносливость=stamina , | L@correlative-opens-main(так_и) так=thus:так и=also:и | E писателю=writer | V нужно=need | S терпение=patience .
      also: писателю нужно терпение, как бегуну нужна выносливость.
      not: так и > тем и / но и / такой и @fixed-pair(как,так_и)
    drawing-a-parallel.2:
      say: L2 как=as>just-as@just-as-with(как) | S2 песня=song | V2 может=can | V2b вызвать=evoke:вызвать | O2 воспоминания=memory-recollection , | L@correlative-opens-main(так_и) так=thus:так и=also:и | S знакомый=familiar запах=smell-noun | V может=can | O их=they | Vb пробудить=evoke:пробудить .
      also:
        - L2 S2 V2 (V2b O2) , L S V (O Vb)
        - L2 S2 V2 Vb O2 , L S V (O V2b)
        - как песня может пробудить воспоминания, так их может вызвать и знакомый запах.
        - как песня может вызвать воспоминания, так их может пробудить и знакомый запах.
        - как песня, так и знакомый запах может пробудить воспоминания.
        - как песня, так и знакомый запах может вызвать воспоминания.
        - как и песня, знакомый запах может вызвать воспоминания.
        - как и песня, знакомый запах может пробудить воспоминания.
        - знакомый запах, как и песня, может вызвать воспоминания.
        - знакомый запах, как и песня, может пробудить воспоминания.
    drawing-a-parallel.3:
      say: L2 как=as>just-as@just-as-with(как) | S2 паразиты=parasite | V2 ослабляют=weaken | O2 дерево=tree , | L@correlative-opens-main(так_и) так=thus:так [ и=also:и ] | S обман=deceit | V ослабляет=weaken | O дружбу=friendship .
      also:
        - обман ослабляет дружбу, как паразиты ослабляют дерево.
        - обман ослабляет дружбу так, как паразиты ослабляют дерево.
      not: так > тем / чем / такой @fixed-pair(как,так_и)
    drawing-a-parallel.4:
      say: L2 как=as>just-as@just-as-with(как) | S2 я=i | V2 училась=learn | P2 у=from:у своей=my:свой предшественницы=predecessor:предшественница , | L@correlative-opens-main(так_и) так=thus:так [ и=also:и ] | S вы=you:вы+POLITE | V будете=FUTURE | Vb учиться=learn | P у=from:у меня=i .
      also:
        - L2 (S2 V2) P2 , L S (V-Vb P)
        - L2 S2 V2 P2 , L S V P Vb
        - вы будете учиться у меня, как и я училась у своей предшественницы.
        - вы будете учиться у меня так, как я училась у своей предшественницы.
    drawing-a-parallel.5:
      say: S дети=child | V нуждаются=need:нуждаться>rely | O в=in поддержке=reassurance:поддержка родителей=parent , | L2 подобно_тому_как=just-as:подобно_тому_как@just-as-with(подобно_тому_как) | S2 растения=plant | V2 нуждаются=need:нуждаться>rely | O2 в=in свете=light .
      also:
        - подобно тому как растения нуждаются в свете, дети нуждаются в поддержке родителей.
        - S V O , L2 S2 — O2 ~V2
      not: подобно_тому_как > подобно / похожий / такой @just-as-with(подобно_тому_как)
    story.1:
      say: S новая=new ученица=apprentice:ученица Тома=tom | V смотрела=look>stare | O на=at:на свой=her:свой подгоревший=burn-intransitive:подгореть>burn соус=sauce | M так=thus:так , | L2 словно=as-if:словно | V2@verb-before-new-subject настал=come:настать>end-verb | S2 конец=end света=world:свет .
    story.2:
      say: L2 как=as>just-as | S2 ребёнок=child | V2 учится=learn | V2b ходить=walk:ходить , | M2 падая=fall+CONVERB , | L@correlative-opens-main(так_и) так=thus:так и=also:и | S повар=cook-noun | V учится=learn | M на=on>through ошибках=mistake .
    story.3:
      say: S он=he | V достал=take-out:достать | O совершенно=completely чёрную=black сковороду=frying-pan , | V2 держа=hold+CONVERB | O2 её=it:она | M2 так=thus:так , | L3 словно=as-if:словно | S3 это=it | C3 драгоценный_камень=gem+precious .
      clauses: 3=under-2
    story.4:
      say: S я=i | V сжёг=burn:сжечь | O её=it:она>this | T в=in>on свой=my:свой первый=first день=day работы=work-noun поваром=cook-noun+as , | L2 и=and | E2 пожарным=firefighter | V2 пришлось=must:прийтись | V2b приезжать=arrive>come | T2 дважды=twice .
      clauses: 2=main
    story.5:
      say: S она=she | V рассмеялась=laugh:рассмеяться | L2 и=and | V2 начала=begin:начать | M2 заново=again:заново , | L3 и=and | T3 теперь=now:теперь | P3 над=over плитой=stove | V3@verb-before-new-subject висят=hang | S3@new-subject-last две=two чёрные=black сковороды=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Почему ученица расстроилась? | У неё подгорел соус. | Она разбила тарелку. | Том на неё накричал.
    - Кто испортил старую сковороду? | Том. | Омар. | Нина.

degrees:
  title: Степени
  patterns:
    even-less-likely:
      name: О чём и говорить нечего
      shape:
        - S не V , не говоря уже о …
        - S не V , а тем более …
      notes: let-alone-with(не_говоря_уже_о) preposition-takes-case(о,PREPOSITIONAL) let-alone-with(тем_более)
    correcting-an-impression:
      name: Как исправить ложное впечатление
      shape:
        - не столько … , сколько …
        - S вовсе не V , а V
      notes: not-so-much-with(не_столько) fixed-pair(не_столько,сколько) far-from-with(вовсе_не)
  sentences:
    even-less-likely.1:
      say: S Омар=omar | M едва=barely | V может=can | Vb сварить=boil:сварить | O яйцо=egg , | L2 не_говоря_уже_о=let-alone@let-alone-with(не_говоря_уже_о) том=that , чтобы=so-that | V2 приготовить=prepare:приготовить | O2 изысканный=elaborate:изысканный ужин=dinner .
      also: S (M V (Vb O) / O M V Vb / (Vb O) M V) , L2 (V2 O2)
      not: том , чтобы > то , чтобы / того , чтобы / тем , чтобы @preposition-takes-case(о,PREPOSITIONAL)
    even-less-likely.2:
      say: E у=at:у меня=i | V нет=not:нет+have | S времени=time | Vb прочитать=read:прочитать | X@particle-before-focus(даже) [ даже=even ] | O краткое_содержание=synopsis , | Ob не_говоря_уже=let-alone@let-alone-with(не_говоря_уже_о) обо=about всём=whole сценарии=screenplay .
      also:
        - E V (S X) Vb O , Ob
        - E X (V S) Vb O , Ob
        - E S V (X Vb) O , Ob
    even-less-likely.3:
      say: S мы=we | V не=not можем=can | Vb позволить_себе=afford | O [ даже=even ] квартиру=apartment в=in пригороде=suburb>suburban , | Ob не_говоря_уже_о=let-alone@let-alone-with(не_говоря_уже_о) доме=house на=on набережной=waterfront .
      also:
        - O S (V Vb) , Ob
        - S O (V Vb) , Ob
      not: доме > дом / дома / дому @preposition-takes-case(о,PREPOSITIONAL)
    even-less-likely.4:
      say: S даже=even профессионал=professional-noun | V не=not смог=can:смочь бы=CONDITIONAL | Vb работать=work | M с=with такой=such точностью=precision , | Sb@long-phrase-last а=and:а тем_более=all-the-more>let-alone@let-alone-with(тем_более) любитель=amateur .
      also:
        - S V M Vb , Sb
        - S M V Vb , Sb
        - M V Vb S , Sb
        - (Vb M) V S , Sb
        - M S V Vb , Sb
        - S , Sb , V Vb M
      not: тем_более > тем_не_менее / более / чем @let-alone-with(тем_более)
    even-less-likely.5:
      say: S он=he | T никогда=never | V не=not проявлял=show:проявлять | O раскаяния=remorse | L2 и=and [ уж=EMPHASIS ] тем_более=all-the-more>let-alone@let-alone-with(тем_более) | V2 не=not извинялся=apologize | O2 за=for:за своё=his:свой непростительное=inexcusable поведение=behavior .
      clauses: 2=main
      also: ((S T) V O / S (T O) V / O S T V) L2 V2 O2
    correcting-an-impression.1:
      say: S жители_деревни=villager | X вовсе=far-from:вовсе@far-from-with(вовсе_не) | V не=not были=be | C враждебны=hostile , | L2 а=but-rather , наоборот=far-from:наоборот , | V2 пригласили=invite:пригласить | O2 нас=we | V2b разделить=share:разделить | M2 с=with ними=they>their | O2b трапезу=meal:трапеза .
      clauses: 2=main
      also:
        - S X V C , L2 (V2 O2) V2b (M2 O2b)
        - жители деревни были вовсе не враждебны, а, наоборот, пригласили нас разделить с ними трапезу.
        - жители деревни вовсе не были враждебны, а пригласили нас разделить с ними трапезу.
        - жители деревни вовсе не были враждебны, наоборот, пригласили нас разделить с ними трапезу.
    correcting-an-impression.2:
      say: S ценность=value этого=this кольца=ring | C не=not столько=so-degree:столько+much@not-so-much-with(не_столько) материальная=financial:материальный , | Cb сколько=how-much>as сентиментальная=sentimental .
      not: сколько > чем / что / так @fixed-pair(не_столько,сколько)
    correcting-an-impression.3:
      say: S эти=this бюрократические=bureaucratic процедуры=procedure | X вовсе=far-from:вовсе@far-from-with(вовсе_не) | V не=not экономят=save-economize | O время=time , | L2 а=but-rather | M2 чрезвычайно=enormously | V2 усложняют=complicate | O2 нашу=our работу=work-noun .
      clauses: 2=main
      also: S (X-V O) , L2 (M2 V2 O2)
      not: вовсе не > вовсе нет / вовсе ни / далеко от @far-from-with(вовсе_не)
    correcting-an-impression.4:
      say: S её=her успех=success | V объясняется=explain:объясняться>come | M не=not столько=so-degree:столько+much@not-so-much-with(не_столько) удачей=luck , | Mb сколько=how-much>as добросовестной=conscientious работой=work-noun .
      also:
        - успех её объясняется не столько удачей, сколько добросовестной работой.
        - M , Mb V S
      not: сколько > чем / что / так @fixed-pair(не_столько,сколько)
    correcting-an-impression.5:
      say: "S ваша=your:ваш книга=book | X отнюдь=far-from:отнюдь@far-from-with(отнюдь_не) | C не=not поверхностна=superficial : | S2 она=it:она | V2 поднимает=raise-question | O2 глубокие=profound вопросы=question о=about несправедливости=injustice ."
      clauses: 2=main
    story.1:
      say: T перед=before:перед своей=her:свой первой=first публичной=public:публичный лекцией=lecture | S Нина=nina | V не=not могла=can | Vb расслабиться=relax:расслабиться , | L2 а=and:а тем_более=all-the-more>let-alone | V2 уснуть=fall-asleep:уснуть>sleep .
      clauses: 2=main
    story.2:
      say: S я=i | V боюсь=fear-verb>afraid | O не=not столько=so-degree:столько+much выступления=speech:выступление>speak , | Ob сколько=how-much>as вопросов=question того=that эксцентричного=eccentric профессора=professor .
    story.3:
      say: X@comment-first к=to её=her ужасу=dismay:ужас , | S профессор=professor | V хмурился=frown | T на_протяжении=throughout всей=whole лекции=lecture , | L2 а=and:а | T2 потом=then | V2 поднял=raise:поднять | O2 руку=hand .
      clauses: 2=main
    story.4:
      say: S он=he | X вовсе=far-from:вовсе | V не=not стал=start:стать | Vb критиковать=criticize | O её=her исследование=research , | L2 а=but-rather | V2 назвал=call-name:назвать | O2 его=it:оно | C2@complement-after-object глубоким=profound>insightful | L3 и=and | V3 предложил=offer:предложить | V3b сотрудничать=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V@topic-first хмурился=frown | S он=he | L2 только=only потому=because , что=that-clause | V2 оставил=leave-behind:оставить | O2 очки=glasses | P2 в=in>on поезде=train .
  questions:
    - Что предложил профессор? | Работать вместе с Ниной. | Опубликовать её лекцию. | Исправить её ошибки.
    - Почему профессор хмурился? | Он был без очков. | Он плохо слышал. | У него болела голова.
