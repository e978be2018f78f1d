emphasis:
  title: Наголос на головному
  patterns:
    singling-out:
      name: Як виділити особу чи річ
      shape:
        - саме S V O
        - саме P S V
      notes: single-out-with(саме) emphasis-first word-never-changes(саме)
      forms:
        - Ніна знайшла → саме Ніна знайшла
        - в Токіо → саме в Токіо
    leading-up:
      name: Як підвести до головного
      shape:
        - що V , то це …
        - усе , чого S V , — це …
      notes: lead-up-with(що…то_це) focus-last
      forms:
        - що мені потрібно, то це …
        - перше, що варто зробити, — це …
  sentences:
    singling-out.1:
      say: S@emphasis-first саме=FOCUS@single-out-with(саме) Ніна=nina | V знайшла=find+PAST | O скам’янілість=fossil | P біля=near старого=old мосту=bridge .
      also: S (V O P) / (O P) (V S)
      not: саме > самий / самого / самі @word-never-changes(саме)
    singling-out.2:
      say: S@emphasis-first саме=FOCUS@single-out-with(саме) простота=simplicity | V робить=make:робити | O цей=this дизайн=design | C таким=such>so-degree гарним=beautiful+INSTRUMENTAL .
      also: S V C O / (O C) V S / C V O S / O V C S
    singling-out.3:
      say: S@emphasis-first саме=FOCUS@single-out-with(саме) ви=you:ви | V заспокоїли=reassure+PAST | O мене=i , | L2 коли=when-link | S2 я=i | V2 хотіла=want+PAST | V2b закрити=close:закрити | O2 студію=studio .
      also: (S (V O) / O (S V) / V S O) , L2 S2 V2 (V2b O2) / L2 S2 V2 V2b O2 , (S (V O) / O (S V) / V S O)
      not: саме ви > самий ви / самих ви @word-never-changes(саме) / саме ви які @word-not-needed(які)
    singling-out.4:
      say: P@emphasis-first саме=FOCUS@single-out-with(саме) в=in Токіо=tokyo | S ми=we | T вперше=first-time | V працювали=work+PAST>collaborate | M разом=together>collaborate | O над=over>on великим=large проєктом=project .
      also: P (S T) (V M O) / (S T) (V M) O P
    singling-out.5:
      say: O колег=colleague | V ображає=offend | S@focus-last [ саме=FOCUS@single-out-with(саме) ] його=his сарказм=sarcasm , а=but-rather не=not критика=criticism .
      also:
        - S , V O / V O S
        - саме його сарказм ображає колег, а не критика.
        - колег ображає не критика, а саме його сарказм.
        - його колег ображає саме сарказм, а не критика.
        - саме сарказм, а не критика ображає його колег.
        - колег ображає не його критика, а саме сарказм.
        - не критика, а саме його сарказм ображає колег.
      not: саме його > самого його / сама його @word-never-changes(саме) / саме йому @possession-with(його)
    leading-up.1:
      say: S2 що=what@lead-up-with(що…то_це) | E2 мені=i+DATIVE | V2 потрібно=necessary>need , | L то=then:то це=this:це>be | C@focus-last простора=spacious кімната=room з=with доброю=good вентиляцією=ventilation .
      clauses: 2=S
      also:
        - S2 V2 E2 , L C
        - що мені потрібно — це простора кімната з доброю вентиляцією.
      not: то це > тому це / то цей / то ці @lead-up-with(що…то_це)
    leading-up.2:
      say: S2 що=what@lead-up-with(що…то_це) | O2 нас=we | M2 найбільше=most | V2 захоплює=admire:захоплювати | P2 в=in>about Ніні=nina , | L то=then:то це=this:це>be | C@focus-last [ її=her ] стійкість=resilience у=in складні=difficult часи=times-period .
      clauses: 2=S
      also:
        - S2 ((O2 M2 P2) V2 / (O2 M2) V2 P2 / M2 V2 O2 P2 / (O2 V2) (P2 M2) / (O2 P2) V2 M2 / P2 M2 V2 O2 / P2 V2 O2 M2) , L C
        - (O2 M2 P2) V2 C ~S2 ~L
        - (O2 M2) V2 P2 C ~S2 ~L
        - що нас найбільше захоплює в Ніні — це її стійкість у складні часи.
    leading-up.3:
      say: S2 що=what@lead-up-with(що…то_це) | V2 непокоїть=worry-someone | O2 дослідників=researcher , | L то=then:то це=this:це>be | C@focus-last втрата=loss біорізноманіття=biodiversity в=in наших=our річках=river .
      clauses: 2=S
      also:
        - S2 O2 V2 , L C
        - (O2 V2 C / C V2 O2) ~S2 ~L
        - що непокоїть дослідників — це втрата біорізноманіття в наших річках.
      not: втрата > втрату / втратою / втраті @form-needed(NOMINATIVE)
    leading-up.4:
      say: S усе=everything>all@lead-up-with(усе) , | O2 чого=RELATIVE+GENITIVE | S2 [ я=i ] | V2 хочу=want | T2 після=after нудної=tedious наради=meeting , — | X [ це=this:це>be ] | C бадьора=refreshing:бадьорий прогулянка=walk-noun .
      clauses: 2=in-S
      also: S , O2 (S2 (V2 T2) / T2 S2 V2) , — X C / C — X S , O2 S2 V2 T2 / T2 S , O2 S2 V2 , — X C
      not: бадьора прогулянка > бадьорою прогулянкою / бадьорій прогулянка / бадьора прогулянкою @form-needed(NOMINATIVE)
    leading-up.5:
      say: S перше=first>first-adv@lead-up-with(перше) , | O2 що=RELATIVE>what | E2 [ вам=you:ви+DATIVE ] | V2 варто=should | V2b зробити=do , — | X [ це=this:це>be ] | V вимкнути=unplug | P з_розетки=unplug+PART | O всі=all>every прилади=appliance на=on>in кухні=kitchen .
      clauses: 2=in-S
      also:
        - S , O2 (E2 V2) V2b , — X V (P O)
        - перше, що вам варто зробити, — це вимкнути всі прилади з розетки на кухні.
        - перше, що вам варто зробити, — це вимкнути на кухні всі прилади з розетки.
    story.1:
      say: T щоранку=every+morning | S пан_Сілва=mr-silva | V виявляв=discover:виявляти+PAST , | L2 що=that-clause | P2 з=from його=his городу=garden:город | V2 зник=disappear+PAST | S2 іще=more:ще>other один=one саджанець=seedling .
      clauses: 2=O
    story.2:
      say: S я=i | C впевнений=certain , | L2 що=that-clause | S2 саме=FOCUS ваш=your:ваш собака=dog | V2 нищить=destroy | O2 мої=my овочі=vegetable .
      clauses: 2=O
    story.3:
      say: S Том=tom | M неохоче=reluctantly | V погодився=agree-consent+PAST | Vb провести=spend-time | O прохолодну=chilly ніч=night , | V2 стережучи=watch:стерегти+CONVERB | M2 разом=together із=with ним=he | O2 город=garden:город .
    story.4:
      say: "L і=and | O ось=this:ось що=what | S вони=they | V побачили=see:побачити+PAST | T опівночі=at+midnight : | P2 до=to>toward салату=lettuce | V2@verb-before-new-subject марширувала=march-verb+PAST | S2 ціла=whole:цілий армія=army равликів=snail ."
      clauses: 2=main
    story.5:
      say: T наступного=next дня=day | S собака=dog | V отримав=receive+PAST | O офіційні=formal вибачення=apology й=and величезну=enormous кістку=bone .
  questions:
    - Хто нищив овочі? | Равлики. | Голуби. | Собака Тома.
    - Що отримав собака, крім вибачень? | Кістку. | М’яч. | Ковдру.

whatever-happens:
  title: Хай там що
  patterns:
    no-matter-how:
      name: Коли ступінь не має значення
      shape:
        - хоч_би як S V , S V
        - хоч_би яким C S V , S V
      notes: no-matter-with(хоч_би_як) verb-form-after(хоч_би,PAST)
      forms:
        - хоч би як, хоч би скільки, хоч би який
        - хоч би скільки ти лестив = скільки б ти не лестив
    covering-every-case:
      name: На всі можливі випадки
      shape:
        - хоч_би що V , S V
        - хто б не V , S V
        - S V , V чи ні
      notes: no-matter-with(хоч_би_що) whether-or-not-with(чи_ні) verb-form-after(хоч_би,PAST)
      forms:
        - хоч би що, хоч би хто, хоч би куди
        - хоч би що сталося = що б не сталося
  sentences:
    no-matter-how.1:
      say: C2 хоч_би=no-matter@no-matter-with(хоч_би_який) якою=which>how втомленою=tired | V2 була=be+PAST | S2 Сара=sara , | S вона=she | T завжди=always | C тактовна=tactful | M з=with пацієнтами=patient .
      also:
        - C2 (V2 S2) , (S T C M / S M T C / M S T C) / C2 (V2 S) , S2 T C M / S2 (T-C M) , C2 (S V2) / S2 , C2 (S V2) , T C M
        - S2 (T-C M) , C2 V2 / S2 , C2 V2 , T C M / C2 V2 , S2 T C M ~S
        - хоч би якою Сара була втомленою, вона завжди тактовна з пацієнтами.
        - хоч би якою була втомленою Сара, вона завжди тактовна з пацієнтами.
        - Сара завжди тактовна з пацієнтами, хоч би якою вона була втомленою.
    no-matter-how.2:
      say: M2 скільки=how-much>how+much б=CONDITIONAL>no-matter@no-matter-with(скільки_б…не) | S2 ти=you | R2 [ мені=i+DATIVE ] | V2 не=not@empty-negative(скільки_б) лестив=flatter+PAST , | S [ я=i ] | V не=not позичу=lend+FUTURE | R [ тобі=you+DATIVE ] | O машину=car .
      also: M2 S2 (R2 V2) , (S (V R O) / O S (V R)) / (S (V R O) / O S (V R)) , M2 S2 (R2 V2)
      not: лестив > лестиш / лестити / леститимеш @verb-form-after(б,PAST)
    no-matter-how.3:
      say: T2 хоч_би=no-matter@no-matter-with(хоч_би_як) як=how часто=often | S2 ми=we | V2 прибирали=tidy-verb+PAST>clean-verb | O2 балкон=balcony , | S голуби=pigeon | T завжди=always | V повертаються=return:повертатися .
      also:
        - T2 S2 (V2 O2) , (S (T V) / T V S) / S T V , T2 S2 (V2 O2)
        - S , T2 S2 V2 O2 , T V
      not: прибирали > прибираємо / прибирати / приберемо @verb-form-after(хоч_би,PAST)
    no-matter-how.4:
      say: S журналіст=journalist | V мусить=must | Vb перевіряти=check:перевіряти | O кожну=every чутку=rumor , | M2 хоч_би=no-matter@no-matter-with(хоч_би_як) як=how правдоподібно=plausible:правдоподібно | S2 вона=it | V2 звучала=sound-verb+PAST .
      also: (S (V-Vb O) / O (S V-Vb)) , M2 (S2 V2) / M2 S2 V2 , S V Vb O / O , M2 S2 V2 , S V Vb
    no-matter-how.5:
      say: C2 хоч_би=no-matter@no-matter-with(хоч_би_який) яким=which>how непосильним=daunting | V2 здавалося=seem+PAST | S2 завдання=task , | S ці=this жінки=woman | O його=it | V виконають=fulfill+FUTURE>finish .
      also: C2 (V2 S2) , S (O V) / S (O V) , C2 (V2 S2)
      not: здавалося > здається / здаватися / здаватиметься @verb-form-after(хоч_би,PAST)
    covering-every-case.1:
      say: S2 хоч_би=no-matter>whatever@no-matter-with(хоч_би_що) що=what | V2 сталося=happen+PAST | P2 на=on>at роботі=work-noun , | S [ ти=you ] | T завжди=always | V можеш=can | R мені=i+DATIVE | Vb довіритися=confide .
      also:
        - S2 (V2 P2) , S (T V) (R Vb) / S (T V) (R Vb) , S2 (V2 P2)
        - S2 V2 P2 , (S T R V Vb / R S T V Vb)
      not: сталося > станеться / стається / статися @verb-form-after(хоч_би,PAST)
    covering-every-case.2:
      say: S2 хто=who>whoever б=CONDITIONAL@no-matter-with(хто_б_не) | V2 не=not@empty-negative(хто_б) створив=create+PAST>design-verb | O2 цей=this хитромудрий=ingenious механізм=mechanism , | S [ він=he ] | M добре=well>much | V знався=know:знатися+PAST | O на=on>about годинниках=clock .
      also: S2 (V2 O2) , S (M V O) / S2 V2 O2 , O S (M V)
    covering-every-case.3:
      say: S [ ми=we ] | V мусимо=must | Vb оплатити=pay:оплатити | O рахунок=invoice , | V2@verb-first-in-condition подобається=like | E2 нам=we+DATIVE | S2 результат=result | L2 чи=or:чи>whether+or@whether-or-not-with(чи_ні) ні=not:ні .
      also: S V (Vb O) , (V2 E2 S2) L2 / (V2 E2 S2) L2 , (S (V-Vb O) / O (S V-Vb))
      not: чи ні > чи не @word-for-this-sense(ні,не) / якщо ні / ні чи @whether-or-not-with(чи_ні)
    covering-every-case.4:
      say: P2 хоч_би=no-matter>wherever@no-matter-with(хоч_би_куди) куди=where-to | V2 йшла=go+PAST | S2 Мія=mia , | S [ вона=she ] | V бере=take | M [ із=with собою=self ] | O альбом=sketchbook і=and кілька=a-few олівців=pencil .
      also:
        - P2 (V2 S2) , S (V M O) / S2 V M O , P2 (S V2) / P2 (S V2) , S2 V M O / S2 , P2 S V2 , V M O
        - хоч би куди йшла Мія, вона бере із собою кілька олівців і альбом.
    covering-every-case.5:
      say: O2 хоч_би=no-matter>whichever@no-matter-with(хоч_би_який) який=which маршрут=itinerary | S2 ви=you:ви | V2 вибрали=choose+PAST , | S [ ви=you:ви ] | V проведете=spend-time+FUTURE | O дві=two ночі=night | P на=on півострові=peninsula .
      also: O2 S2 V2 , (S-V O P) / S V (O P) , O2 S2 V2
      not: вибрали > виберете / вибрати / вибираєте @verb-form-after(хоч_би,PAST)
    story.1:
      say: S Омар=omar | V пообіцяв=promise+PAST | R доньці=daughter , | L2 що=that-clause | V2 зіграє=play-music:зіграти+FUTURE | O2 на=on гітарі=guitar | P2 на=on>at її=her святі=party:свято , | S3 хоч_би_що=whatever | V3 сталося=happen+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T того=that дня=day | S він=he | V не=not міг=can+PAST | Vb знайти=find | O гітару=guitar , | M2 хоч=no-matter:хоч як=how старанно=diligently>hard-adv | V2 шукав=search+PAST .
    story.3:
      say: V2@verb-first-in-condition маєш=have | S2 ти=you | O2 інструмент=instrument | L2 чи=or:чи>whether ні=not:ні , | S десятеро=ten:десятеро дітей=child | V чекають=wait>expect | O на=on концерт=concert .
    story.4:
      say: S він=he | V роздав=hand-out+PAST | O каструлі=pot й=and дерев’яні=wooden ложки=spoon , | L2 і=and | S2 цей=this імпровізований=spontaneous концерт=concert | V2 мав=have+PAST>be | O2 феноменальний=phenomenal успіх=success .
      clauses: 2=main
    story.5:
      say: S це=this:це>that | C найкраще=good+SUPERLATIVE , | S2 що=RELATIVE | T2 будь-коли=ever:будь-коли | V2 виходило=come:виходити+PAST | P2 з=from>out твоїх=your каструль=pot .
      clauses: 2=in-C
  questions:
    - Яка біда спіткала Омара? | Він загубив гітару. | Він травмував руку. | Він забув пісні.
    - Що діти робили з каструлями? | Грали на них. | Варили суп. | Будували вежу.

hindsight:
  title: Погляд назад
  patterns:
    another-present:
      name: Як інше минуле змінило б сьогодення
      shape: якби S V , S б зараз V
      notes: mixed-condition unreal-condition-with(якби) unreal-result-with(б)
      forms: якби він тоді закінчив, сьогодні був би
    deducing-the-past:
      name: Здогади про минуле
      shape:
        - S , мабуть , V
        - S міг V
        - S не міг V
      notes: past-deduction-with(мабуть) past-deduction-with(не_міг) possibility-with(міг)
      forms:
        - мабуть, з’їв
        - міг з’їсти
        - не міг з’їсти
  sentences:
    another-present.1:
      say: L2 якби=if:якби@mixed-condition | S2 я=i | T2 вчора_ввечері=last-night | V2 зарядив=charge-battery+PAST | O2 телефон=phone , | S ми=we | X б=CONDITIONAL | T зараз=now | V не=not блукали=lost:блукати+PAST .
      also:
        - L2 ((S2 T2) V2 O2 / S2 V2 (O2 T2) / S2 (O2 T2) V2) , (S X T V / T S X V / S T V X / T S V X / S V X T / S X V T) / (S X T V / S T V X / S V X T) , L2 ((S2 T2) V2 O2 / S2 V2 (O2 T2) / S2 (O2 T2) V2)
        - L2 S2 (T2 V2-O2) , (T V-X) ~S
      not: блукали > блукаємо / блукатимемо / блукати @past-form-for-unreal
    another-present.2:
      say: L2 якби=if:якби@mixed-condition | S2 ти=you | V2 взула=wear:взути+PAST | O2 кращі=good+COMPARATIVE черевики=shoe , | L [ то=then:то ] | T зараз=now | V не=not мала=have+PAST | X б=CONDITIONAL | O мозолів=blister+GENITIVE .
      also: L2 S2 V2 O2 , L (T V-X O) / L2 V2 O2 , L (S2 T V X / S2 X T V / T S2 V X / T S2 X V / S2 V X T) O / (T V-X) O , L2 S2 V2 O2 / (T S2 (V X) O / S2 (V X) O T / S2 X V T O) , L2 V2 O2 / S2 (T V X / X T V / V X T) O , L2 V2 O2
      not: мала б > маєш б / матимеш б @past-form-for-unreal / мала @word-needed(б)
    another-present.3:
      say: T сьогодні=today | S він=he | V був=be+PAST | X би=CONDITIONAL@mixed-condition | C теслею=carpenter , | L2 якби=if:якби | V2 закінчив=finish+PAST | O2 навчання_в_майстра=apprenticeship .
      also:
        - (T S V X C / T S X V C / S T V X C / S X T V C / S V X T C / S V X C T) , L2 V2 O2 / L2 S V2 O2 , (T V-X C) / L2 V2 O2 , (T S) (V X) C
        - S X V (T C) , L2 V2 O2 / L2 V2 O2 , S (V X T C / V X C T / X T V C)
    another-present.4:
      say: L2 якби=if:якби@mixed-condition | S2 вони=they | V2 не=not змарнували=squander+PAST | O2 спадщини=inheritance , | L [ то=then:то ] | T досі=still | V володіли=own-verb+PAST | X б=CONDITIONAL | O садом=orchard+INSTRUMENTAL .
      also:
        - L2 S2 (V2 O2) , L (T V X O / V X O T / V X T O) / L2 S2 V2 O2 , L T X V O / S2 (T V X / X T V / T X V) O , L2 V2 O2
        - L2 V2 O2 , L S2 (T V X / X T V / T X V) O / T (V X) O , L2 S2 V2 O2
      not: володіли б > володіють б / володіти б @past-form-for-unreal / володіли @word-needed(б)
    another-present.5:
      say: Xb [ чи=QUESTION ] | V була=be+PAST | X б=CONDITIONAL@mixed-condition | S Сара=sara | T сьогодні=today | C лікаркою=doctor:лікарка , | L2 якби=if:якби | S2 [ її=her ] батьки=parent | V2 не=not пішли=go:піти+PAST>sacrifice-verb | O2 на=on такі=such>so-degree+much жертви=sacrifice ?
      also:
        - Xb (V X S T C / V X T S C / V X S C T / S V X T C / S T V X C / S V X C T) , L2 S2 (O2 V2) / L2 S2 (O2 V2) , Xb V X (S T) C
        - Xb (S X (T V) C / T S (V X) C) , L2 S2 V2 O2 / L2 S2 V2 O2 , Xb S (V X T / T V X / X T V) C
    deducing-the-past.1:
      say: X мабуть=must-deduction@past-deduction-with(мабуть) , | S хтось=someone | V з’їв=eat:з’їсти+PAST | O торт=cake , | L2 бо=because:бо | P2 скрізь=everywhere | S2@new-subject-last крихти=crumb .
      also: (X , S V O / S , X , V O / X , O S V / O , X , S V / O S , X , V) , L2 (P2 S2)
      not: мабуть > мусить / треба / повинен @past-deduction-with(мабуть)
    deducing-the-past.2:
      say: S твій=your паспорт=passport | V не=not міг=can+PAST@past-deduction-with(не_міг) | Vb втратити_чинність=expire , | L2 бо=because:бо | S2 ти=you | V2 поновив=renew+PAST | O2 його=it | T2 лише=only минулого=last-previous року=year .
      also: (S V) Vb , L2 S2 (V2 O2 T2 / O2 (V2 T2) / T2 (V2 O2)) / S V Vb , L2 T2 S2 (V2 O2)
      not: не міг > не могла / не могло @verb-agrees-gender / не можна @past-deduction-with(не_міг)
    deducing-the-past.3:
      say: S я=i | V міг=may+PAST@possibility-with(міг) | P кудись=where-to:кудись>misplace | Vb подіти=misplace | O чек=receipt , | L2 коли=when-link>while | V2 прибирав=tidy-verb+PAST | P2 у=in кабінеті=office:кабінет .
      also:
        - S V (P Vb O) , L2 (V2 P2) / O S V P Vb , L2 V2 P2 / L2 V2 P2 , S V (P Vb O) / L2 S V2 P2 , V (P Vb O)
        - S , L2 V2 P2 , V (P Vb O)
    deducing-the-past.4:
      say: S батареї=radiator | C холодні=cold , | L2 тож=so:тож | T2 уночі=during+night , | X2 мабуть=must-deduction@past-deduction-with(мабуть) , | V2 вимкнулося=stop:вимкнутися+PAST | S2 опалення=heating .
      clauses: 2=main
      also: S C , L2 , X2 , (T2 V2 S2) / S C , L2 S2 , X2 , (V2 T2) / S C , L2 (T2 S2) , X2 , V2 / S C , L2 T2 , X2 , S2 V2
    deducing-the-past.5:
      say: S альпіністи=mountaineer | V могли=may+PAST@possibility-with(могли) | Vb повернути_назад=turn-back | M через=because-of складний=difficult рельєф=terrain .
      also: (S M) V Vb / S V M Vb
      not: могли > міг / могло @verb-agrees / можна @possibility-with(могли)
    story.1:
      say: S Мія=mia | V знайшла=find+PAST | P біля=near>at дверей=door своєї=her:свій студії=studio | O букет=bouquet фіалок=violet , | L2 але=but | S2 записки=note+GENITIVE | V2 не=not було=be+PAST>exist .
      clauses: 2=main
    story.2:
      say: X мабуть=must-deduction , | S якийсь=some:якийсь сором’язливий=timid шанувальник=admirer | V залишив=leave-behind+PAST | O їх=they | R для=for тебе=you | L2 й=and | V2 утік=run-away+PAST .
      clauses: 2=main
    story.3:
      say: L2 якби=if:якби | S2 я=i | V2 прийшла=come+PAST | P2 на=to:на роботу=work-noun | T2 вчасно=on-time , | L то=then:то | V знала=know+PAST | X б=CONDITIONAL , | C3 хто=who | S3 це=it:це .
      clauses: 3=O
    story.4:
      say: S вони=they | T весь=all день=day | V губилися_в_здогадах=speculate+PAST , | L2 доки=until | V2 не=not вбіг=rush-in+PAST | S2 Омар=omar , | V3 шукаючи=look-for+CONVERB | O3 свій=his:свій подарунок=gift для=for Сари=sara .
      clauses: 3=under-2
    story.5:
      say: X мабуть=must-deduction , | S я=i | V залишив=leave-behind+PAST | O квіти=flower | P тут=here , | L2 коли=when-link>while | V2 зав’язував=tie+PAST | O2 шнурок=shoelace !
  questions:
    - Для кого насправді були квіти? | Для Сари. | Для Мії. | Для Ніни.
    - Навіщо Омар, імовірно, поклав квіти? | Щоб зав’язати шнурок. | Щоб відповісти на дзвінок. | Щоб пошукати ключі.

saying-it-briefly:
  title: Коротко кажучи
  patterns:
    act-after-act:
      name: Стисло про дію після дії
      shape: V+вши O , S V
      notes: after-with(-вши) shared-subject
      forms:
        - вивчити → вивчивши
        - зібрати → зібравши
        - вирости → вирісши
    accompanying-circumstance:
      name: Що відбувається водночас
      shape: S V , V+чи O
      notes: accompanying-with(-чи) shared-subject
      forms:
        - стискають → стискаючи
        - згадують → згадуючи
        - нарікають → нарікаючи
  sentences:
    act-after-act.1:
      say: M2 ретельно=carefully:ретельно>scrutinize | V2 вивчивши=study:вивчити+CONVERB>scrutinize@after-with(-вши) | O2 кожну=every сторінку=page договору=contract , | S пані_Новак=ms-novak | T нарешті=finally | V підписала=sign+PAST | O його=it .
      also: (M2 V2) O2 , S (T (V O) / O T V) / S , (M2 V2) O2 , (T (V O) / O T V) / S T (V O) , M2 V2 O2
      not: вивчивши > вивчити / вивчена / вивчено @form-needed(CONVERB)
    act-after-act.2:
      say: V2 вирісши=grow-up+CONVERB@shared-subject | P2 в=in Канаді=canada , | S [ я=i ] | V звикла=accustomed:звикнути+PAST | O до=to довгих=long холодних=cold зим=winter .
      also:
        - S , V2 P2 , V O / S V O , V2 P2 / V2 P2 , S O V
        - вирісши в Канаді, я звикла до холодних довгих зим.
    act-after-act.3:
      say: V2 відремонтувавши=renovate+CONVERB@after-with(-вши) | O2 кухню=kitchen , | S ми=we | V залишилися=remain:залишитися+PAST | M без=without>none грошей=money | Mb на=for:на нові=new меблі=furniture .
      also: S , V2 O2 , V M Mb / S V M Mb , V2 O2
      not: відремонтувавши > відремонтувати / відремонтовані / відремонтована @form-needed(CONVERB)
    act-after-act.4:
      say: V2 зібравши=collect:зібрати+CONVERB@after-with(-вши) | O2 достатньо=enough зразків=specimen , | S дослідниці=researcher:дослідниця | V повернулися=return+PAST | P до=to лабораторії=laboratory .
      also: S , V2 O2 , V P / S V P , V2 O2
      not: зібравши > зібрати / зібрані @form-needed(CONVERB) / маючи зібравши @word-not-needed(маючи)
    act-after-act.5:
      say: T2 одного=one разу=time-occasion>once | V2 натрапивши=meet:натрапити+CONVERB>cheat-swindle@shared-subject | O2 на=on шахраїв=cheat-swindle:шахрай , | S Том=tom | T тепер=now:тепер | V остерігається=wary:остерігатися | O незвично=unusually дешевих=cheap пропозицій=offer-noun+GENITIVE .
      also: (T2 V2 O2 / V2 T2 O2 / V2 O2 T2) , (S T) V O / S , (T2 V2) O2 , T V O / (S T) V O , (T2 V2) O2
    accompanying-circumstance.1:
      say: S Лео=leo | V біг=run+PAST | P уздовж=along перону=platform , | V2 стискаючи=clutch+CONVERB@accompanying-with(стискаючи) | P2 в=in руці=hand | O2 квиток=ticket .
      also: S (V P) , V2 (P2 O2) / V2 (P2 O2) , S V P / S , V2 (P2 O2) , V P
      not: стискаючи > стискати / стиснутий / стискання @form-needed(CONVERB)
    accompanying-circumstance.2:
      say: S ми=we | V чекали=wait+PAST | O [ на=on>for ] останній=last автобус=bus , | V2 не=not відчуваючи=feel+CONVERB>numb@accompanying-with(не_відчуваючи) | O2 пальців=finger | M2 від=from>because-of холоду=cold-noun .
      also: S V O , (V2 (O2 M2) / M2 V2 O2) / (V2 (O2 M2) / M2 V2 O2) , S V O / S , V2 (O2 M2) , V O
    accompanying-circumstance.3:
      say: S двоє=two:двоє літніх=elderly друзів=friend | V сиділи=sit+PAST | P в=in саду=garden , | V2 згадуючи=reminisce+CONVERB@accompanying-with(згадуючи) | O2 [ свою=their:свій ] молодість=youth .
      also: (S V P) , V2 O2 / V2 O2 , S V P / S , V2 O2 , V P
      not: згадуючи > згадувати / згадані / згадування @form-needed(CONVERB)
    accompanying-circumstance.4:
      say: S [ я=i ] | V не=not можу=can | Vb зосередитися=concentrate | O на=on роботі=work-noun , | L2 коли=when-link>with@when-with(коли) | P2 за=behind>outside-of вікном=window | V2 сигналять=honk | S2 машини=car .
      also: S V (Vb O) , L2 (P2 V2 S2) / L2 (P2 V2 S2) , S V Vb O
    accompanying-circumstance.5:
      say: S пасажири=passenger | V виходили=leave:виходити+PAST | P із=from задушливого=stuffy потяга=train , | V2 нарікаючи=grumble:нарікати+CONVERB@accompanying-with(нарікаючи) | O2 на=on>about довгу=long затримку=delay .
      also: (S V P) , V2 O2 / V2 O2 , S V P / S , V2 O2 , V P
      not: нарікаючи > нарікати / нарікає / нарікання @form-needed(CONVERB)
    story.1:
      say: V2 зачинивши=close+CONVERB | O2 ресторан=restaurant | T2 на=for:на ніч=night , | S Том=tom | V почув=hear:почути+PAST , | L3 як=as | S3 щось=something | V3 шарудить=rustle | P3 серед=among коробок=box .
      clauses: 3=O
    story.2:
      say: S він=he | V скрадався=creep+PAST | P на=toward:на шум=noise , | V2 стискаючи=clutch+CONVERB | P2 в=in руці=hand | O2 сковорідку=frying-pan , | L3 а=and:а | S3 серце=heart його=his | V3 калатало=pound-beat+PAST .
      clauses: 3=main
    story.3:
      say: M замість=instead-of злодія=thief | S він=he | V знайшов=find+PAST | O безпритульне=stray кошеня=kitten , | S2 яке=RELATIVE | V2 гризло=gnaw+PAST | O2 шматок=piece хліба=bread .
      clauses: 2=in-O
    story.4:
      say: V2 з’ївши=eat:з’їсти+CONVERB | O2 найкращу=good+SUPERLATIVE Томову=tom+POSSESSIVE рибу=fish , | S маленький=small гість=guest | V заснув=fall-asleep+PAST | P у=in його=his ковпаку=hat:ковпак .
    story.5:
      say: T тепер=now:тепер | S крихітний=tiny гурман=gourmet | V вечеряє=dine | P там=there | Tb щовечора=every+evening | L2 й=and | T2 жодного=none разу=time-occasion>never | V2 не=not оплатив=pay:оплатити+PAST | O2 рахунка=bill .
      clauses: 2=main
  questions:
    - Хто шарудів? | Кошеня. | Злодій. | Їжак.
    - Де заснув гість? | У Томовому ковпаку. | У коробці. | У сковорідці.

reports:
  title: Звіти
  patterns:
    naming-an-action:
      name: Дія як предмет
      shape: S+ння … V O
      notes: action-as-noun-with(-ння) owner-case(GENITIVE)
      forms:
        - знести театр → знесення театру
        - відкрити вид → відкриття виду
        - реставрувати міст → реставрація мосту
    formal-links:
      name: Офіційні звороти
      shape:
        - з_огляду_на M , S V
        - відповідно_до M , S V
        - S V щодо M
      notes: formal-link-with(з_огляду_на) preposition-takes-case(щодо,GENITIVE) preposition-takes-case(у_зв’язку_з,INSTRUMENTAL)
      forms:
        - з огляду на результати
        - щодо рахунку
        - у зв’язку з несправністю
        - відповідно до правил
  sentences:
    naming-an-action.1:
      say: S реставрація=restoration@action-as-noun-with(реставрація) старого=old мосту=bridge+GENITIVE | V триватиме=take-time+FUTURE | T щонайменше=at-least два=two роки=year .
      also:
        - (S V T)
        - реставрація старого мосту триватиме два роки щонайменше.
      not: старого мосту > старий міст / старим мосту / старого міст @form-needed(GENITIVE)
    naming-an-action.2:
      say: S знесення=demolition@action-as-noun-with(-ння) театру=theater+GENITIVE | V викликало=provoke+PAST | O хвилю=wave скарг=complaint [ від=from ] місцевих=local мешканців=resident .
      also: O V S
      not: знесення театру > знести театру @action-as-noun-with(знесення) / знесення театр / знесення театрі @form-needed(GENITIVE)
    naming-an-action.3:
      say: S регулярний=regular огляд=inspection@action-as-noun-with(огляд) обладнання=equipment+GENITIVE | M суттєво=substantially | V зменшує=reduce:зменшувати | O ймовірність=likelihood аварії=accident+GENITIVE .
      also: S V (M O) / O M V S
    naming-an-action.4:
      say: S наша=our співпраця=collaboration з=with університетом=university | V привела=lead-to+PAST | O до=to відкриття=discovery@action-as-noun-with(відкриття) нового=new виду=species+GENITIVE .
      also: O V S
      not: відкриття нового виду > відкрити нового виду @action-as-noun-with(відкриття) / відкриття новий вид / відкриття нового вид @form-needed(GENITIVE)
    naming-an-action.5:
      say: M через=because-of призупинення=suspension@action-as-noun-with(-ння) поромного=ferry:поромний сполучення=service-transport | S кілька=a-few сіл=village | V залишилися=remain:залишитися+PAST>leave-in-state | C повністю=completely ізольованими=isolated .
      also: S V C M / S M V C / M (V C) S
    formal-links.1:
      say: M з_огляду_на=in-view-of@formal-link-with(з_огляду_на) пошкодження=damage конструкцій=structural:конструкція | S бібліотека=library | V залишиться=remain:залишитися+FUTURE | C зачиненою=closed | T на_невизначений_термін=indefinitely .
      also:
        - (M S) (V-C T) / S (V-C T) M
        - (M S) V T C
    formal-links.2:
      say: S [ я=i ] | V пишу=write | R [ вам=you:ви+DATIVE ] | M щодо=with-regard-to@formal-link-with(щодо) рахунка=invoice+GENITIVE , | O2 який=RELATIVE | S2 ви=you:ви | V2 надіслали=send+PAST | T2 минулого=last-previous тижня=week .
      clauses: 2=in-M
      also: S (V R) M , O2 (S2 (V2 T2) / T2 S2 V2)
      not: рахунка > рахунок / рахунком / рахункові @preposition-takes-case(щодо,GENITIVE)
    formal-links.3:
      say: M у_зв’язку_з=owing-to@formal-link-with(у_зв’язку_з) технічною=technical несправністю=malfunction+INSTRUMENTAL | E [ нам=we+DATIVE ] | V довелося=must:довестися+PAST | Vb перенести=postpone:перенести | O ваш=your:ваш прийом=appointment .
      also: E V (Vb O) M / (M O) E V Vb / E M V Vb O / O E V Vb M
      not: несправністю > несправність / несправності / несправностей @preposition-takes-case(у_зв’язку_з,INSTRUMENTAL)
    formal-links.4:
      say: M згідно_з=in-accordance-with:згідно_з@formal-link-with(згідно_з) новими=new правилами=rule+INSTRUMENTAL | S всі=all заявники=applicant | V повинні=must:повинен | Vb відповідати=meet-satisfy | O однаковим=same:однаковий критеріям=criterion+DATIVE .
      also: S (M V) Vb O / S V Vb O M
      not: правилами > правил / правила / правилам @preposition-takes-case(згідно_з,INSTRUMENTAL)
    formal-links.5:
      say: M з_погляду=in-terms-of@formal-link-with(з_погляду) вартості=cost-noun+GENITIVE | S різниця=difference між=between двома=two варіантами=option | C незначна=negligible .
      also:
        - S (M C)
        - з погляду вартості між двома варіантами різниця незначна.
        - з погляду вартості між двома варіантами незначна різниця.
    story.1:
      say: S звіт=report Ніни=nina | V показав=show+PAST , | L2 що=that-clause | S2 видалення=removal дикої=wild рослинності=vegetation | C2 згубне=detrimental | M2 для=for>to міських=urban>town бджіл=bee .
      clauses: 2=O
    story.2:
      say: M з_огляду_на=in-view-of ці=this результати=result | S я=i | V раджу=recommend | Vb створити=create | O луку=meadow , | P2 де=where-link | V2 зможуть=can:змогти+FUTURE | V2b буяти=flourish | S2 польові_квіти=wildflower .
      clauses: 2=in-O
    story.3:
      say: M у_зв’язку_з=owing-to фінансовими=financial обмеженнями=constraint | S місто=town | V змогло=can:змогти+PAST | Vb запропонувати=offer | O лише=only приз=prize за=for:за сад=garden із=with найбільшою=big+SUPERLATIVE>most кількістю=amount бджіл=bee .
    story.4:
      say: T після=after методичного=methodical огляду=inspection сорока=forty садів=garden | S судді=judge-contest | V оголосили=announce+PAST | O своє=their:свій рішення=decision .
    story.5:
      say: C переможцем=winner | V став=become+PAST>be | S Омар=omar , | S2 який=RELATIVE | T2 із=since:з квітня=april | X2 просто=simply | V2 забував=forget:забувати+PAST | V2b косити=cut:косити | O2 траву=grass .
      clauses: 2=in-S
  questions:
    - Чому місто не створило луки? | Бракувало грошей. | Бракувало землі. | Там не повірили звітові.
    - Чому переміг Омар? | Він не косив трави. | Він посадив троянди. | Він купив бджіл.

careful-claims:
  title: Обережні твердження
  patterns:
    tendencies-and-appearances:
      name: Схильності та враження
      shape:
        - S схильний V
        - S зазвичай V
        - схоже , S V
      notes: tendency-with(схильний) tendency-with(зазвичай) seeming-with(схоже)
      forms: він схильний, вона схильна, вони схильні
    partial-denial:
      name: Часткове заперечення
      shape:
        - S не завжди C
        - не все …
        - не те щоб S C , просто …
      notes: partial-denial-with(не_завжди) negation-before-denied
      forms: не обов’язково, не завжди, не цілком, не все
  sentences:
    tendencies-and-appearances.1:
      say: S люди=people із=with сидячою=sedentary роботою=job | T часто=often>tend@tendency-with(часто) | V страждають=suffer | O від=from болю=pain в=in спині=back-body та=and:та втоми=fatigue .
      also:
        - T S V O / O T V S
        - люди із сидячою роботою часто страждають від втоми та болю в спині.
    tendencies-and-appearances.2:
      say: X схоже=seem:схоже@seeming-with(схоже) , | S нові=new ліки=medicine | V полегшують=alleviate | O біль=pain , | V2 не=not>without спричиняючи=cause:спричиняти+CONVERB | O2 серйозних=serious побічних_ефектів=side-effect .
      also: S , X , V O , V2 O2 / X , S , V2 O2 , V O
      not: схоже > схожий / схожа / схожим @word-never-changes(схоже)
    tendencies-and-appearances.3:
      say: S я=i | V схильна=prone>tend@tendency-with(схильний) | Vb довіряти=trust | O [ своїй=my:свій ] інтуїції=intuition+DATIVE , | L2 коли=when-link | V2 треба=must:треба | M2 швидко=quickly | V2b вирішувати=decide .
      also:
        - S V (Vb O) , L2 (V2 M2 V2b) / L2 (V2 M2 V2b) , S V Vb O
        - S , L2 V2 (M2 V2b) , V Vb O
      not: схильна довіряти > схильний довіряти @form-matches-speaker / схильна довіра / схильна довіряючи @verb-form-after(схильна,INFINITIVE)
    tendencies-and-appearances.4:
      say: X схоже=seem:схоже@seeming-with(схоже) , | S ця=this картина=painting | V зображає=portray | O сім’ю=family селян=peasant , | S2 яка=RELATIVE | V2 повертається=return:повертатися | P2 з=from поля=field .
      clauses: 2=in-O
      also: (X , S V / S , X , V / S V , X ,) O , S2 (V2 P2)
    tendencies-and-appearances.5:
      say: S учні=student:учень | T частіше=often+COMPARATIVE>more+likely@tendency-with(частіше) | V літають_у_хмарах=daydream , | L2 коли=when-link | S2 уроки=lesson | C2 довгі=long й=and одноманітні=monotonous .
      also:
        - (S T V) , L2 S2 C2 / L2 S2 C2 , S (T V)
        - учні частіше літають у хмарах, коли уроки одноманітні й довгі.
        - коли уроки одноманітні й довгі, учні частіше літають у хмарах.
      not: частіше > частіші / частий @form-needed(ADVERBIAL) / більш частіше @word-not-needed(більш)
    partial-denial.1:
      say: S дорогі=expensive матеріали=material | X не=not обов’язково=necessarily@partial-denial-with(не_обов’язково) | C довговічніші=durable+COMPARATIVE | M за=than:за дешеві=cheap .
      also: X S C M
      not: не обов’язково > ні обов’язково / немає обов’язково / не обов’язкові @partial-denial-with(не_обов’язково)
    partial-denial.2:
      say: X@particle-first(не_те_щоб) не=not те=that щоб=so-that>that-clause@partial-denial-with(не_те_щоб) | S я=i | V [ була=be+PAST ] | C цинічна=cynical , | X2 просто=simply | E2 мені=i+DATIVE | V2 потрібні=necessary>need | S2 достовірні=credible докази=evidence .
      clauses: 2=main
      also: (X S) V C , (X2 E2) V2 S2
      not: не те > ні те / не той / не та @fixed-expression(не_те_щоб)
    partial-denial.3:
      say: S не=not все=everything@partial-denial-with(не_все) , | O2 що=RELATIVE | S2 компанія=company | V2 може=can | V2b робити=do | M2 законно=legally , | V є=be | C етичним=ethical+INSTRUMENTAL .
      clauses: 2=in-S
      also:
        - S , O2 S2 (V2 V2b M2) , V C / C V S , O2 S2 (V2 V2b M2)
        - S , O2 (V2 M2 V2b S2 / M2 V2 V2b S2) , V C
    partial-denial.4:
      say: S ми=we | M не=not цілком=entirely@partial-denial-with(не_цілком) | C переконані=convinced , | L2 що=that-clause | S2 плюси=advantage:плюс | V2 переважують=outweigh | O2 мінуси=drawback:мінус .
      clauses: 2=O
      also: S C M , L2 S2 V2 O2 / L2 S2 V2 O2 , S M C
      not: не цілком > ні цілком / немає цілком / не цілі @partial-denial-with(не_цілком)
    partial-denial.5:
      say: S найобізнаніші=knowledgeable+SUPERLATIVE експерти=expert — | T не=not завжди=always@partial-denial-with(не_завжди) | C найкращі=good+SUPERLATIVE вчителі=teacher .
      also: T S — C / C — T S
    story.1:
      say: V2 хвилюючись=worry+CONVERB>feel+apprehensive , | S Лео=leo | V попросив=ask-request+PAST | O Сару=sara | Vb висловити=express | Ob відверту=candid думку=opinion про=about перший=first розділ=chapter його=his роману=novel .
    story.2:
      say: X@particle-first(не_те_щоб) не=not те=that щоб=so-that>that-clause | S розділ=chapter | V був=be+PAST | C поганий=bad , | L2 але=but | S2 твоя=your героїня=heroine | V2 буває=be:бувати>tend+be | C2 страшенно=terribly саркастичною=sarcastic .
      clauses: 2=main
    story.3:
      say: S це=this:це>that | X не=not обов’язково=necessarily | C вада=flaw , | L2 адже=because:адже | S2 вона=she | X2 ще_й=also:ще_й | T2 щодня=every+day | V2 рятує=save | O2 життя=life .
    story.4:
      say: S Сара=sara | V продовжила=continue:продовжити+PAST | Vb читати=read | L2 й=and | V2 виявила=discover+PAST , | L3 що=that-clause | S3 героїня=heroine | V3 має=have | O3 забудькуватого=forgetful чоловіка=husband з=with гітарою=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X якщо_подумати=on-reflection , | S вона=she | V здається=seem | C дуже=very проникливою=perceptive жінкою=woman з=with безмежним=immense терпінням=patience .
  questions:
    - Що Сара спочатку критикує? | Сарказм героїні. | Повільний сюжет. | Довгі описи.
    - Чому Сара змінює думку? | Вона впізнає себе. | Лео переписує розділ. | Омар хвалить книжку.

negotiating:
  title: Переговори
  patterns:
    setting-terms:
      name: Умови домовленості
      shape: S V за умови , що S V
      notes: provided-with(за_умови) tense-matches-time
      forms: за умови, що ви відремонтуєте
    taking-precautions:
      name: Як убезпечитися
      shape:
        - S V на випадок , якщо S V
        - S V , інакше S V
      notes: in-case-with(на_випадок) otherwise-with(інакше)
  sentences:
    setting-terms.1:
      say: S [ ми=we ] | V підпишемо=sign+FUTURE | O договір=contract | L2 за_умови=on-condition-that@provided-with(за_умови) , що=that-clause | S2 [ ви=you:ви ] | V2 відремонтуєте=repair+FUTURE | O2 водопровід=plumbing .
      also: (S (V O) / O (S V) / V S O) L2 S2 (V2 O2) / L2 S2 V2 O2 , S V O
      not: що > який / чи / ніж @fixed-pair(за_умови,що)
    setting-terms.2:
      say: S [ я=i ] | V поміняюся=swap+FUTURE | M з=with тобою=you | O змінами=shift+INSTRUMENTAL | L2 за_умови=provided-that@provided-with(за_умови) , що=that-clause | S2 [ ти=you ] | T2 заздалегідь=beforehand | V2 попередиш=warn+FUTURE>tell | O2 менеджерку=manager:менеджерка .
      also: S (V M O) L2 S2 (T2 V2 O2) / L2 S2 (T2 V2 O2) , S (V M O)
    setting-terms.3:
      say: S відвідувачі=visitor | V можуть=can>may-allowed | Vb заходити=enter | P до=to лабораторії=laboratory | M за_умови=on-condition-that@provided-with(за_умови) дотримання=comply:дотримання+VERBAL_NOUN правил=rule безпеки=safety .
      also:
        - (M S) V Vb P / P S V Vb M / Vb P S V M
        - S V M Vb P
      not: дотримання > дотриманню / дотримуються / дотриманням @preposition-takes-case(за_умови,GENITIVE)
    setting-terms.4:
      say: S вона=she | V заповіла=bequeath+PAST | O [ свій=her:свій ] будинок=house | R місту=town+DATIVE | L2 за_умови=on-condition-that@provided-with(за_умови) , що=that-clause | S2 він=it | V2 стане=become+FUTURE | C2 бібліотекою=library .
      also: S (V O R) L2 S2 V2 C2 / O S V R L2 S2 V2 C2 / L2 S2 V2 C2 , S V (O R)
      not: стане > стати / ставши / стань @form-needed(FUTURE)
    setting-terms.5:
      say: S банк=bank | V профінансує=finance-verb:профінансувати+FUTURE | O проєкт=project | L2 за_умови=provided-that@provided-with(за_умови) , що=that-clause | O2 за=behind ним=it | V2 наглядатиме=oversee+FUTURE | S2 досвідчений=experienced інженер=engineer .
      also: S V O L2 (O2 V2 S2) / L2 (O2 V2 S2) , S V O
    taking-precautions.1:
      say: V збережіть=keep+IMPERATIVE | O примірник=copy угоди=agreement | L2 на_випадок=in-case@in-case-with(на_випадок) , якщо=if | S2 підрядник=contractor | V2 передумає=change-mind+FUTURE .
      also: (V O) L2 (S2 V2) / L2 S2 V2 , V O
      not: передумає > передумати / передумавши / передумай @form-needed(FUTURE)
    taking-precautions.2:
      say: S [ ми=we ] | V мусимо=must | Vb підтвердити=confirm | O бронювання=booking | T сьогодні=today , | L2 інакше=otherwise@otherwise-with(інакше) | V2 втратимо=forfeit+FUTURE | O2 завдаток=deposit .
      clauses: 2=main
      also: (S V (Vb O T) / (S T) V Vb O / O S V Vb T) , L2 (V2 O2) / V Vb O T , L2 S V2 O2
      not: інакше > інший / замість / щоб @otherwise-with(інакше)
    taking-precautions.3:
      say: S [ я=i ] | V принесла=bring+PAST | O кілька=a-few зразків=sample | L2 на_випадок=in-case@in-case-with(на_випадок) , якщо=if | S2 клієнти=client | V2 захочуть=want:захотіти+FUTURE | V2b порівняти=compare | O2 кольори=color .
      also: S (V O) L2 S2 V2 (V2b O2) / L2 S2 V2 V2b O2 , S V O
    taking-precautions.4:
      say: P на=on>at цьому=this ринку=market | V треба=must:треба | Vb торгуватися=haggle , | L2 інакше=otherwise@otherwise-with(інакше) | V2 заплатиш=pay+FUTURE+you | M2 удвічі=twice:удвічі більше=more>much .
      clauses: 2=main
      also: (P V Vb) , L2 (V2 M2)
      not: інакше > інший / щоб / замість @otherwise-with(інакше)
    taking-precautions.5:
      say: X [ будь_ласка=please ] , | M чітко=clearly | V сформулюйте=formulate+IMPERATIVE | O [ свої=your:свій ] вимоги=requirement , | L2 інакше=otherwise@otherwise-with(інакше) | T2 від=from [ самого=EMPHASIS ] початку=outset | V2 виникнуть=arise+FUTURE>exist | S2 непорозуміння=misunderstanding .
      clauses: 2=main
      also: (X , (M V O) / V , X , (O M) / M V , X , O / M V O , X / V O M , X) , L2 (T2 V2 S2)
    story.1:
      say: S Мія=mia | V хотіла=want+PAST | Vb орендувати=rent-verb | O порожню=empty майстерню=workshop пана_Сілви=mr-silva , | L2 але=but | V2 боялася=fear-verb+PAST , | L3 що=that-clause | S3 ціна=price | V3 буде=be+FUTURE | C3 захмарною=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S вона=she | V підготувала=prepare+PAST | O розлогу=elaborate:розлогий промову=speech | L2 на_випадок=in-case , якщо=if | V2 доведеться=must:довестися+FUTURE | M2 з=with ним=he | V2b торгуватися=haggle .
    story.3:
      say: V можете=can+you:ви>may-allowed+you | Vb користуватися=use | O нею=it | M безплатно=for-free | L2 за_умови=on-condition-that , що=that-clause | T2 щонеділі=every+sunday | V2 питимете=drink+FUTURE | M2 зі=with мною=i | O2 чай=tea .
    story.4:
      say: S ви=you:ви | V мусите=must | Vb дозволити=let:дозволити | R мені=i | Vc приносити=bring:приносити | O торт=cake , | L2 інакше=otherwise | S2 я=i | V2 не=not зможу=can:змогти+FUTURE | V2b прийняти=accept | O2 вашу=your:ваш пропозицію=offer-noun .
      clauses: 2=main
    story.5:
      say: S їхнє=their недільне=sunday:недільний чаювання=tea:чаювання | V стало=become+PAST | C єдиною=only-adj зустріччю=appointment:зустріч , | P2 на=for:на яку=RELATIVE | S2 Мія=mia | T2 ніколи=never | V2 не=not запізнювалася=late:запізнюватися+PAST .
      clauses: 2=in-C
  questions:
    - Чого пан Сілва хоче натомість? | Товариства щонеділі. | Допомоги в саду. | Невеликої орендної плати.
    - На чому наполягає Мія? | Що приноситиме торт. | Що пофарбує стіни. | Що треба підписати договір.

drama:
  title: Драма
  patterns:
    instant-succession:
      name: Одна подія відразу за іншою
      shape:
        - не встиг S V , як S V
        - щойно S V , як S V
      notes: as-soon-as-with(не_встиг…як) fixed-pair(не_встиг,як)
      forms:
        - не встиг я відчинити, як …
        - щойно вони купили, як …
        - ледве він поклав, як …
    not-until-then:
      name: Лише тоді й не раніше
      shape:
        - лише після_того_як S V , S V
        - лише коли S V , S V
        - S не V , доки S не V
      notes: only-after-with(лише_коли) empty-negative(доки)
  sentences:
    instant-succession.1:
      say: V@emphasis-first не=not встигли=manage:встигнути+PAST>no-sooner@as-soon-as-with(не_встигли…як) | S ми=we | Vb залізти=climb:залізти | P в=into каное=canoe , | L2 як=as>than | S2 воно=it | V2 почало=begin+PAST | V2b тонути=sink-verb .
      also: (V S) (Vb P) , L2 S2 (V2 V2b)
      not: як > ніж / що / щоб @fixed-pair(не_встигли,як)
    instant-succession.2:
      say: L2 щойно=no-sooner@as-soon-as-with(щойно) | S2 буря=storm | V2 дісталася=reach+PAST | P2 [ до=to ] міста=town , | L@correlative-opens-main(як) [ як=as>than ] | S світло=light-lamp | V почало=begin+PAST | Vb блимати=flicker .
      also: L2 (S2 V2 P2) , L (S V-Vb) / (S V-Vb) , L2 S2 V2 P2
    instant-succession.3:
      say: V@emphasis-first не=not встиг=manage:встигнути+PAST>hardly@as-soon-as-with(не_встиг…як) | S я=i | Vb відчинити=open:відчинити | O хвіртку=gate , | L2 як=as>when-link | O2 на=on мене=i | V2 напав=attack+PAST | S2@new-subject-last лютий=ferocious гусак=goose .
      also: (V S) (Vb O) , L2 (O2 V2 S2)
      not: відчинити > відчинив / відчиню / відчинивши @verb-form-after(не_встиг,INFINITIVE)
    instant-succession.4:
      say: L2 щойно=no-sooner@as-soon-as-with(щойно) | S2 вони=they | V2 купили=buy+PAST | O2 акції=share-stock , | L@correlative-opens-main(як) [ як=as>than ] | S ціна=price | V обвалилася=plummet+PAST .
      also: L2 S2 (V2 O2) , L (S V) / S V , L2 S2 V2 O2 / S2 L2 V2 O2 , L S V
      not: як > ніж / що / щоб @fixed-pair(щойно,як)
    instant-succession.5:
      say: L2 ледве=barely@as-soon-as-with(ледве) | S2 Том=tom | V2 поклав=put+PAST | O2 рибу=fish | P2 на=on стіл=table , | L@correlative-opens-main(як) [ як=as>when-link ] | O на=on неї=it | V накинулася=pounce+PAST | S кішка=cat .
      also: (L2 S2 V2 / S2 L2 V2 / L2 V2 S2) (O2 P2) , L (O V S)
    not-until-then.1:
      say: L2 лише=only@only-after-with(лише) після_того_як=after:після_того_як | S2 я=i | V2 заплатив=pay+PAST , | S [ я=i ] | V зрозумів=realize+PAST , | C3 яким=which>how наївним=naive | V3 був=be+PAST .
      clauses: 3=O
      also:
        - L2 V2 , S2 V , C3 S V3 / S2 V , C3 S V3 , L2 V2 / S2 V , C3 V3 , L2 S V2
        - лише після того як я заплатив, я зрозумів, яким був наївним.
        - лише після того як заплатив, я зрозумів, яким я був наївним.
        - я зрозумів, яким був наївним, лише після того як я заплатив.
        - L2 S2 V2 , V , C3 S V3
        - лише після того як я заплатив, зрозумів, яким я був наївним.
        - я зрозумів, яким я був наївним, лише після того як заплатив.
        - L2 V2 , V , C3 S V3 ~S2
    not-until-then.2:
      say: L2 лише=only>not+until@only-after-with(лише_коли) коли=when-link | V2 розсіявся=clear-disperse+PAST | S2 туман=fog , | S ми=we | V побачили=see:побачити+PAST | O силует=silhouette замку=castle .
      also: L2 (V2 S2) , S V O / (S-V O) , L2 (V2 S2)
      not: лише коли > не до / лише до / єдиний коли @only-after-with(лише_коли)
    not-until-then.3:
      say: T лише=only@only-after-with(лише_після) після=after тривалого=long:тривалий розслідування=investigation | S директор=director | V визнав=admit+PAST , | L2 що=that-clause | V2 брав=take+PAST | O2 хабарі=bribe .
      clauses: 2=O
      also:
        - (T S) V , L2 (V2 O2) / S V , L2 V2 O2 , T / T V S , L2 V2 O2
        - S V T , L2 V2 O2
      not: лише після > єдиний після @only-after-with(лише_після) / лише потім @word-for-this-sense(після,потім) / лише коли @word-for-this-sense(після,коли)
    not-until-then.4:
      say: S це=this насіння=seed | V не=not проросте=sprout+FUTURE , | L2 доки=until@until-with(доки_не) | S2 ґрунт=soil | M2 достатньо=enough | V2 не=not@empty-negative(доки) прогріється=warm:прогрітися+FUTURE .
      also: S V , L2 (S2 M2 V2) / L2 (S2 M2 V2) , S V
      not: доки > до / перед / протягом @until-with(доки_не)
    not-until-then.5:
      say: L2 лише=only@only-after-with(лише_коли) коли=when-link | V2 дістанетеся=reach+FUTURE | O2 вершини=summit , | S [ ви=you-plural ] | V побачите=see:побачити+FUTURE | O всю=whole панораму=panorama .
      also: L2 S V2 O2 , V O / (S-V O) , L2 V2 O2 / (V O) , L2 S V2 O2
    story.1:
      say: V@emphasis-first не=not встиг=manage:встигнути+PAST>no-sooner | S Лео=leo | Vb дійти=reach:дійти | P до=to мосту=bridge , | L2 як=as>than | V2 побачив=see:побачити+PAST | P2 у=in річці=river | O2 маленьку=small руку=hand .
    story.2:
      say: S він=he | M інстинктивно=instinctively | V пірнув=plunge+PAST | P у=into крижану=icy воду=water | L2 й=and | M2 запекло=fiercely | V2 боровся=fight+PAST | O2 з=with>against течією=current-water .
      clauses: 2=main
    story.3:
      say: L2 лише=only коли=when-link>after | V2 приплив=swim:припливти+PAST | P2 назад=back , | S він=he | V помітив=notice+PAST , | L3 що=that-clause | V3 врятував=rescue+PAST | O3 велику=large ляльку=doll .
      clauses: 3=O
    story.4:
      say: S ситуація=situation | V здавалася=seem+PAST | C сміховинною=ludicrous , | L2 доки=until | P2 до=to>toward нього=he | M2 в=in сльозах=tear | V2@verb-before-new-subject не=not підбігла=run:підбігти+PAST | S2 маленька=small донька=daughter Сари=sara .
    story.5:
      say: S вона=she | T весь=all день=day | V шукала=search+PAST | O цю=this>that ляльку=doll , | L2 тож=so:тож | T2 тепер=now:тепер | S2 ти=you | C2 її=her герой=hero .
      clauses: 2=main
  questions:
    - Що Лео витяг із річки? | Ляльку. | Дитину. | Собаку.
    - Хто найбільше зрадів порятунку? | Донька Сари. | Молодша сестра Тома. | Начальниця Мії.

likeness:
  title: Подібність
  patterns:
    imagined-likeness:
      name: Порівняння з уявним
      shape: S V так , ніби S V
      notes: as-if-with(ніби) clause-after-main
      forms: ніби, наче, немов
    drawing-a-parallel:
      name: Паралель
      shape:
        - як S V , так і S V
        - S V , так_само_як S V
      notes: just-as-with(як…так_і) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S він=he | V розмовляє=talk | M з=with колегами=colleague | Mb [ так=thus ] , | L2 ніби=as-if@as-if-with(ніби) | S2 вони=they | C2 його=his підлеглі=subordinate .
      also: S (V M Mb) , L2 S2 C2 / M S V Mb , L2 S2 C2
      not: ніби > якщо / щоб / ніж @as-if-with(ніби)
    imagined-likeness.2:
      say: S вона=she | M самовдоволено=smugly | V усміхнулася=smile+PAST , | L2 наче=as-if:наче@as-if-with(наче) | V2 знала=know+PAST | O2 відповідь=answer-noun | T2 від=from [ самого=EMPHASIS ] початку=beginning .
      also: S (M V) , L2 (V2 O2 T2)
    imagined-likeness.3:
      say: M чому=why | S [ ти=you ] | V дивишся=look | O на=on>at мене=i | Mb [ так=thus ] , | L2 ніби=as-if@as-if-with(ніби) | S2 я=i | V2 сказав=say+PAST | O2 щось=something нетактовне=insensitive ?
      also: M S (V O Mb) , L2 S2 (V2 O2) / S M V O Mb , L2 S2 V2 O2
      not: ніби > подібний / щоб / ніж @as-if-with(ніби)
    imagined-likeness.4:
      say: S стара=old пральна_машина=washing-machine | V гуркоче=rumble | M [ так=thus ] , | L2 немов=as-if:немов@as-if-with(немов) | P2 через=across>through кухню=kitchen | V2 проїжджає=pass | S2 потяг=train .
      also: S (V M) , L2 (P2 V2 S2)
    imagined-likeness.5:
      say: S [ ми=we ] | V використовуємо=use:використовувати | O воду=water | M [ так=thus ] , | L2 ніби=as-if@as-if-with(ніби) | S2 ресурси=resource [ нашої=our ] планети=planet | C2 невичерпні=limitless .
      also: S (V O M) , L2 S2 C2 / O S V M , L2 S2 C2
      not: ніби > подібні / щоб / ніж @as-if-with(ніби)
    drawing-a-parallel.1:
      say: L2 як=as>just-as@just-as-with(як…так_і) | E2 бігунові=runner+DATIVE | V2 потрібна=necessary>need | S2 витривалість=stamina , | L@correlative-opens-main(так) так=thus [ і=also:і ] | E письменникові=writer+DATIVE | V потрібне=necessary>need | S терпіння=patience .
      also:
        - L2 (E2 V2 S2) , L E (V S)
        - E V S , L2 E2 V2 S2 ~L
        - L2 E2 V2 S2 , L E — S ~V
        - письменникові потрібне терпіння так, як бігунові потрібна витривалість.
        - письменникові потрібне терпіння, як і бігунові — витривалість.
        - письменникові потрібне терпіння, як і бігунові потрібна витривалість.
      not: так і > такий і / тому і / ніж і @fixed-pair(як,так_і)
    drawing-a-parallel.2:
      say: L2 як=as>just-as@just-as-with(як…так_і) | S2 пісня=song | V2 може=can | V2b будити=evoke | O2 спогади=memory-recollection , | L@correlative-opens-main(так) так=thus | V може=can | S@focus-last і=also:і знайомий=familiar запах=smell-noun .
      also:
        - L2 S2 V2 (V2b O2) , L (V S)
        - як пісня, так і знайомий запах може будити спогади.
        - знайомий запах, як і пісня, може будити спогади.
        - як і пісня, знайомий запах може будити спогади.
        - L2 S2 V2 V2b O2 , L S ~V
        - знайомий запах може будити спогади, як і пісня.
    drawing-a-parallel.3:
      say: L2 як=as>just-as@just-as-with(як…так_і) | S2 паразити=parasite | V2 ослаблюють=weaken | O2 дерево=tree , | L@correlative-opens-main(так) так=thus [ і=also:і ] | S обман=deceit | V ослаблює=weaken | O дружбу=friendship .
      also:
        - L2 S2 (V2 O2) , L S (V O)
        - L2 S2 V2 O2 , L S — O ~V
        - S V O , L2 S2 V2 O2 ~L
        - обман ослаблює дружбу так, як паразити ослаблюють дерево.
        - обман ослаблює дружбу, як паразити — дерево.
      not: так і > такий і / тому і / ніж і @fixed-pair(як,так_і)
    drawing-a-parallel.4:
      say: L2 як=as>just-as@just-as-with(як…так_і) | S2 я=i | V2 вчилася=learn+PAST | M2 у=at>from [ своєї=my:свій ] попередниці=predecessor:попередниця , | L@correlative-opens-main(так) так=thus [ і=also:і ] | S ви=you:ви | V вчитиметеся=learn+FUTURE | M у=at>from мене=i .
      also:
        - L2 S2 (V2 M2) , L S (V M)
        - S V M , L2 S2 V2 M2 ~L
        - ви вчитиметеся у мене так, як і я вчилася у своєї попередниці.
    drawing-a-parallel.5:
      say: S діти=child | V потребують=need>rely | O батьківської=parent:батьківський підтримки=reassurance:підтримка , | L2 так_само_як=just-as@just-as-with(так_само_як) | S2 рослини=plant | V2 [ потребують=need>rely ] | O2 світла=light .
      also: L2 S2 V O2 , S V2 O / S O V , L2 S2 O2 V2
      not: так_само_як > ніж / такий / подібні @just-as-with(так_само_як)
    story.1:
      say: S нова=new учениця=apprentice:учениця Тома=tom | V дивилася=look+PAST>stare | O на=on>at свій=her:свій підгорілий=burn:підгорілий соус=sauce | M так=thus , | L2 ніби=as-if | V2 настав=come:настати+PAST>end-verb | S2 кінець=end світу=world .
    story.2:
      say: L2 як=as>just-as | S2 дитина=child | V2 вчиться=learn | V2b ходити=walk:ходити , | V3 падаючи=fall:падати+CONVERB , | L@correlative-opens-main(так) так=thus і=also:і | S кухар=cook-noun | V учиться=learn | M на=on>through помилках=mistake .
      clauses: 3=under-2
    story.3:
      say: S він=he | V дістав=take-out+PAST | O геть=completely:геть чорну=black сковорідку=frying-pan , | V2 тримаючи=hold+CONVERB | O2 її=it , | M2 наче=as-if:наче дорогоцінний=precious камінь=rock>gem .
    story.4:
      say: S я=i | V спалив=burn+PAST | O її=it>this | T у=in>on свій=my:свій перший=first день=day роботи=work-noun кухарем=cook-noun , | L2 і=and | E2 пожежникам=firefighter+DATIVE | V2 довелося=must:довестися+PAST | V2b приїжджати=come:приїжджати | M2 двічі=twice .
      clauses: 2=main
    story.5:
      say: S вона=she | V засміялася=laugh:засміятися+PAST | L2 й=and | V2 почала=begin+PAST | T2 знову=again , | L3 і=and | T3 тепер=now:тепер | P3 над=over плитою=stove | V3@verb-before-new-subject висять=hang | S3 дві=two чорні=black сковорідки=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Чому учениця засмутилася? | У неї підгорів соус. | Вона розбила тарілку. | Том на неї накричав.
    - Хто зіпсував стару сковорідку? | Том. | Омар. | Ніна.

degrees:
  title: Міра й ступінь
  patterns:
    even-less-likely:
      name: Про що годі й казати
      shape:
        - S не V O , не_кажучи_вже_про O
        - S не V , а тим_паче V
      notes: let-alone-with(не_кажучи_вже_про) let-alone-with(тим_паче) preposition-takes-case(про,ACCUSATIVE)
      forms:
        - не кажучи вже про сценарій
        - не те що приготувати
        - а тим паче не вибачався
    correcting-an-impression:
      name: Як виправити хибне враження
      shape:
        - S зовсім не C , а навпаки , V
        - не стільки … , скільки …
      notes: far-from-with(зовсім_не) not-so-much-with(не_стільки…скільки)
  sentences:
    even-less-likely.1:
      say: S Омар=omar | X ледве=barely | V може=can | Vb зварити=boil | O яйце=egg , | L2 не_те_що=let-alone:не_те_що@let-alone-with(не_те_що) | V2 приготувати=prepare:приготувати | O2 вишукану=elaborate вечерю=dinner .
      also: S (X V (Vb O) / (Vb O) X V / O X V Vb / V X Vb O) , L2 (V2 O2)
      not: приготувати > приготував / приготувавши / приготування @form-needed(INFINITIVE)
    even-less-likely.2:
      say: S [ я=i ] | V не=not маю=have | O часу=time | Vb прочитати=read:прочитати | Ob [ навіть=even ] синопсис=synopsis , | M не_кажучи_вже=let-alone@let-alone-with(не_кажучи_вже_про) про=about весь=whole сценарій=screenplay .
      also:
        - S (V O) (Vb Ob) , M
        - я не маю часу навіть прочитати синопсис, не кажучи вже про весь сценарій.
        - я навіть не маю часу прочитати синопсис, не кажучи вже про весь сценарій.
      not: про весь сценарій > весь сценарій @word-needed(про) / про всього сценарію / про весь сценарієм @preposition-takes-case(про,ACCUSATIVE)
    even-less-likely.3:
      say: S [ ми=we ] | V не=not можемо=can | Vb дозволити_собі=afford | O квартиру=apartment в=in передмісті=suburb>suburban , | M не_кажучи_вже=let-alone@let-alone-with(не_кажучи_вже_про) про=about будинок=house на=on набережній=waterfront .
      also: (O S) V Vb , M
    even-less-likely.4:
      say: S навіть=even професіонал=professional-noun | V не=not зміг=can:змогти+PAST | X би=CONDITIONAL | Vb працювати=work | M з=with такою=such точністю=precision , | Mb не_кажучи_вже=let-alone@let-alone-with(не_кажучи_вже_про) про=about аматора=amateur+ACCUSATIVE .
      also: S (V X) (Vb M) , Mb / S , Mb , V X Vb M / M V X Vb S , Mb / (M Vb) V X S , Mb
      not: аматора > аматор / аматором / аматорові @preposition-takes-case(про,ACCUSATIVE)
    even-less-likely.5:
      say: S він=he | T ніколи=never | V не=not виявляв=show:виявляти+PAST | O [ жодного=none>any ] каяття=remorse , | L2 [ а=and:а ] тим_паче=let-alone:тим_паче@let-alone-with(тим_паче) | V2 не=not вибачався=apologize:вибачатися+PAST | O2 за=for:за [ свою=his:свій ] непрощенну=inexcusable поведінку=behavior .
      clauses: 2=main
      also: (S T) (V O) , L2 V2 O2
    correcting-an-impression.1:
      say: S селяни=villager | X зовсім=far-from:зовсім@far-from-with(зовсім_не) | V не=not були=be+PAST | C ворожими=hostile , | L2 а=but-rather навпаки=far-from:навпаки , | V2 запросили=invite+PAST | O2 нас=we | V2b розділити=share | M2 [ з=with ними=they ] | O2b трапезу=meal .
      clauses: 2=main
      also:
        - S X V C , L2 , V2 O2 V2b (M2 O2b)
        - селяни були зовсім не ворожими, а навпаки, запросили нас розділити з ними трапезу.
        - селяни зовсім не були ворожими, а запросили нас розділити з ними трапезу.
        - селяни зовсім не були ворожими, а запросили нас розділити трапезу з ними.
        - селяни були зовсім не ворожими, а запросили нас розділити з ними трапезу.
        - селяни зовсім не були ворожими, навпаки, запросили нас розділити з ними трапезу.
        - селяни були зовсім не ворожими, навпаки, запросили нас розділити з ними трапезу.
        - S V C , L2 , V2 O2 V2b (M2 O2b) ~X
    correcting-an-impression.2:
      say: S цінність=value цієї=this каблучки=ring | C не=not стільки=so-degree+much@not-so-much-with(не_стільки…скільки) фінансова=financial , | Cb скільки=how-much>as сентиментальна=sentimental .
      not: скільки > тому / що / щоб @fixed-pair(не_стільки,скільки)
    correcting-an-impression.3:
      say: S ці=this бюрократичні=bureaucratic процедури=procedure | X зовсім=far-from:зовсім@far-from-with(зовсім_не) | V не=not заощаджують=save-economize | O часу=time+GENITIVE , | L2 а=but-rather | M2 неймовірно=enormously | V2 ускладнюють=complicate | O2 нашу=our роботу=work-noun .
      clauses: 2=main
      also:
        - S (X-V O) , L2 (M2 V2 O2) / S M2 V2 O2 , L2 X V O
        - S V O , L2 M2 V2 O2 ~X
      not: а > ніж / скільки / щоб @fixed-pair(не,а)
    correcting-an-impression.4:
      say: O [ своїм=her:свій ] успіхом=success | S вона=she | V завдячує=thank:завдячувати>come | R не=not стільки=so-degree+much@not-so-much-with(не_стільки…скільки) удачі=luck+DATIVE , | Rb скільки=how-much>as сумлінній=conscientious праці=work-noun:праця+DATIVE .
      also: S (V O) R , Rb
      not: скільки > тому / що / щоб @fixed-pair(не_стільки,скільки)
    correcting-an-impression.5:
      say: "S ваша=your:ваш книжка=book | X аж_ніяк=far-from:аж_ніяк@far-from-with(аж_ніяк_не) не=not | C поверхова=superficial : | S2 вона=it | V2 порушує=raise-question | O2 глибокі=profound питання=question:питання про=about несправедливість=injustice ."
      clauses: 2=main
      also: "S V2 O2 : S2 X C"
    story.1:
      say: T перед=before своєю=her:свій першою=first публічною=public лекцією=lecture | S Ніна=nina | V не=not могла=can+PAST | Vb розслабитися=relax:розслабитися , | L2 не_те_що=let-alone:не_те_що | V2 заснути=fall-asleep>sleep .
    story.2:
      say: S я=i | V боюся=fear-verb>afraid | O не=not стільки=so-degree+much виступу=speak:виступ , | Ob скільки=how-much>as запитань=question того=that дивакуватого=eccentric професора=professor .
    story.3:
      say: M на=to:на її=her жах=consternation>dismay , | S професор=professor | V хмурився=frown+PAST | T впродовж=throughout усієї=whole лекції=lecture , | L2 а=and:а | T2 потім=then | V2 підняв=raise+PAST | O2 руку=hand .
      clauses: 2=main
    story.4:
      say: S він=he | X зовсім=far-from:зовсім | V не=not критикував=criticize+PAST | O її=her дослідження=research , | L2 а=but-rather | V2 назвав=call-name+PAST | O2 його=it | C2 глибоким=insightful | L3 і=and | V3 запропонував=offer+PAST | V3b співпрацювати=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: L а=and:а | V@emphasis-first хмурився=frown+PAST | S він=he | L2 лише=only тому=because , що=because+PART | V2 залишив=leave-behind+PAST | O2 окуляри=glasses | P2 в=in потязі=train .
  questions:
    - Що запропонував професор? | Працювати з Ніною. | Опублікувати її лекцію. | Виправити її помилки.
    - Чому професор хмурився? | Він був без окулярів. | Він погано чув. | У нього боліла голова.
