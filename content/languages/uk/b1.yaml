people-and-things:
  title: Люди й речі
  patterns:
    one-who-does:
      name: Опис через те, що хтось чи щось робить
      shape:
        - O , який V …
        - S , яка V … , C
      notes: relative-with(який) relative-word-form relative-after-noun
      forms:
        - механік, який
        - жінка, яка
        - цуценя, яке
        - волонтери, які
    thing-acted-on:
      name: Опис через те, що з чимось роблять
      shape:
        - S , який S V , C
        - O , яку S V
      notes: relative-word-form relative-word-first animate-object
      forms:
        - пиріг, який я спік
        - книжка, яку я купив
        - бухгалтер, якого ми найняли
        - сувеніри, які ти купив
  sentences:
    one-who-does.1:
      say: S [ я=i ] | V знаю=know-person | O механіка=mechanic , | S2 який=RELATIVE@relative-word-form | V2 ремонтує=repair:ремонтувати | O2 старі=old мотоцикли=motorcycle .
      clauses: 2=in-O
      also:
        - (S V) O , S2 (V2 O2)
        - O , S2 V2 O2 , S V
      not: який > якого / яка / які @relative-word-form
    one-who-does.2:
      say: S жінка=woman , | S2 яка=RELATIVE+FEMININE@relative-with(яка) | V2 живе=live | P2 нагорі=upstairs , — | C архітекторка=architect:архітекторка .
      clauses: 2=in-S
      also: S , S2 P2 V2 , — C / C — S , S2 (V2 P2)
      not: яка > який / яку @relative-word-form / хто @word-for-this-sense(яка,хто)
    one-who-does.3:
      say: S це=this:це | C [ той=that ] пором=ferry , | S2 що=RELATIVE@relative-with(що) | V2 йде=go | P2 на=to:на острів=island ?
      clauses: 2=in-C
      also: S C , S2 P2 V2
    one-who-does.4:
      say: E нам=we+DATIVE | V потрібні=necessary>need | S волонтери=volunteer , | S2 які=RELATIVE+PLURAL@relative-word-form | M2 вільно=fluently | V2 говорять=speak | M2b двома=two мовами=language+INSTRUMENTAL .
      clauses: 2=in-S
      also: (E V) S , S2 (M2 V2 M2b)
      not: які > який / яких / яким @relative-word-form
    one-who-does.5:
      say: S [ мої=my ] сусіди=neighbor | V мають=have | O цуценя=puppy , | S2 яке=RELATIVE+NEUTER@relative-word-form | V2 гавкає=bark | T2 всю=all ніч=night .
      clauses: 2=in-O
      also: S V O , S2 T2 V2
      not: яке > який / яка / які @noun-gender(цуценя,NEUTER)
    thing-acted-on.1:
      say: S пиріг=pie , | O2 який=RELATIVE+ACCUSATIVE@relative-word-form | V2 спік=bake+PAST | S2 Том=tom , | C [ дуже=very ] смачний=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , C / C S , O2 (S2 V2)
      not: який > яку / якому / яке @relative-word-form
    thing-acted-on.2:
      say: S [ я=i ] | V не=not можу=can | Vb відкрити=open:відкрити | O документ=document , | O2 який=RELATIVE+ACCUSATIVE@relative-with(який) | S2 ви=you:ви | V2 надіслали=send+PAST .
      clauses: 2=in-O
      also: S V Vb O , O2 (S2 V2) / O , O2 S2 V2 , (S V Vb / S Vb V / Vb S V)
    thing-acted-on.3:
      say: P на=on>wear Сарі=sara | S@new-subject-last намисто=necklace , | O2 яке=RELATIVE+NEUTER@relative-word-form | R2 [ їй=she+DATIVE ] | V2 подарував=give:подарувати+PAST | S2 Омар=omar .
      clauses: 2=in-S
      also: P S , O2 (R2 V2 S2)
      not: яке > який / яку / якому @relative-word-form
    thing-acted-on.4:
      say: S бухгалтер=accountant , | O2 якого=RELATIVE+ACCUSATIVE@animate-object | S2 ми=we | V2 найняли=hire+PAST , | C дуже=very надійний=reliable .
      clauses: 2=in-S
      also:
        - S , O2 V2 S2 , C
        - C S , O2 S2 V2
      not: якого > який @animate-object / якому / яким @relative-word-form
    thing-acted-on.5:
      say: P де=where | S@focus-last сувеніри=souvenir , | O2 які=RELATIVE+PLURAL@relative-with(які) | S2 ти=you | V2 купив=buy+PAST ?
      clauses: 2=in-S
      also: P S , O2 V2 S2 / S , O2 S2 V2 , P
    story.1:
      say: S Мія=mia | V не=not може=can | Vb знайти=find | O рукавички=glove , | O2 які=RELATIVE | V2 сплела=knit+PAST | T2 минулої=last-previous зими=winter .
      clauses: 2=in-O
    story.2:
      say: S вона=she | V питає=ask:питати | O пана_Сілву=mr-silva , сусіда=neighbor , | S2 який=RELATIVE | O2 усе=everything | V2 помічає=notice:помічати .
      clauses: 2=in-O
    story.3:
      say: S я=i | V знаю=know-person | O одну=one злодійку=thief:злодійка , | S2 яка=RELATIVE | V2 краде=steal | O2 м’які=soft й=and теплі=warm речі=thing .
      clauses: 2=in-O
    story.4:
      say: P у=in його=his підвалі=basement | Pb на=on рукавичках=glove | V@verb-before-new-subject сплять=sleep | S троє=three:троє крихітних=tiny кошенят=kitten .
    story.5:
      say: S Мія=mia | V пробачає=forgive | R їхній=their матері=mother+DATIVE | L2 та=and:та | V2 приносить=bring:приносити | R2 їй=she+DATIVE | X2 ще_й=also:ще_й | O2 шарф=scarf .
      clauses: 2=main
  questions:
    - Де рукавички? | У підвалі. | У саду. | Під ліжком.
    - Що Мія приносить мамі-кішці? | Шарф. | Молоко. | Подушку.

arrangements:
  title: Домовленості
  patterns:
    real-condition:
      name: Що буде за певної умови
      shape:
        - якщо S V , S V
        - S V , якщо S V
      notes: condition-with(якщо) tense-matches-time
      forms:
        - якщо буде дощ, ми скасуємо
        - якщо отримає, то полетить
    exception-or-requirement:
      name: Єдиний виняток або єдина вимога
      shape:
        - S V , якщо не V
        - S не V , хіба_що …
        - S V , якщо тільки V
      notes: unless-with(якщо_не) unless-with(хіба_що) provided-with(якщо_тільки)
  sentences:
    real-condition.1:
      say: L2 якщо=if@condition-with(якщо) | T2 завтра=tomorrow | V2 буде=be+FUTURE>rain-verb | S2 дощ=rain>rain-verb , | S [ ми=we ] | V скасуємо=cancel+FUTURE | O пікнік=picnic .
      also:
        - L2 (T2 V2 S2) , (S (V O) / O (S V) / V S O) / (S (V O) / O (S V) / V S O) , L2 (T2 V2 S2)
        - T2 , L2 V2 S2 , S V O / S , L2 T2 V2 S2 , V O
      not: якщо завтра буде > якби завтра буде @word-for-this-sense(якщо,якби) / чи завтра буде @word-for-this-sense(якщо,чи) / якщо завтра був @tense-matches-time
    real-condition.2:
      say: L2 якщо=if@condition-with(якщо) | S2 [ ви=you:ви ] | V2 зареєструєтеся=register+FUTURE | T2 сьогодні=today , | L [ то=then:то ] | V отримаєте=get+FUTURE+you | O знижку=discount .
      also: L2 (S2 (V2 T2) / T2 S2 V2) , L (V O) / S2 (V O) , L2 (V2 T2) / L2 (V2 T2) , L S2 V O / V O , L2 S2 (V2 T2)
      not: якщо > якби @word-for-this-sense(якщо,якби) / чи / щоб @condition-with(якщо)
    real-condition.3:
      say: M негайно=immediately | V зателефонуйте=call:зателефонувати+IMPERATIVE | R [ мені=i+DATIVE ] , | L2 якщо=if@condition-with(якщо) | S2 біль=pain | V2 посилиться=grow:посилитися+FUTURE>become+bad .
      also: (M V R) , L2 (S2 V2) / L2 (S2 V2) , (M V R)
    real-condition.4:
      say: L2 якщо=if@condition-with(якщо) | S2 Лео=leo | V2 отримає=get+FUTURE | O2 візу=visa , | S [ він=he ] | V полетить=fly:полетіти+FUTURE | P до=to Індії=india .
      also: L2 S2 (V2 O2) , S (V P) / S2 (V P) , L2 S (V2 O2) / S2 , L2 S V2 O2 , V P / L2 S V2 O2 , S2 V P
      not: отримає > буде отримати / отримати @form-needed(FUTURE) / отримає би @word-not-needed(би)
    real-condition.5:
      say: X [ чи=QUESTION ] | V зможу=can:змогти+FUTURE | S [ я=i ] | Vb повернути=return:повернути>get | O гроші=money>refund , | L2 якщо=if@condition-with(якщо) | S2 сандалі=sandal | V2 не=not підійдуть=fit+FUTURE ?
      also: X (V S) (Vb O) , L2 (S2 V2) / L2 (S2 V2) , X (V S) (Vb O)
    exception-or-requirement.1:
      say: S [ я=i ] | V не=not телефонуватиму=call+FUTURE | R [ тобі=you+DATIVE ] , | L2 хіба_що=unless@unless-with(хіба_що) | V2 [ буде=be+FUTURE ] | S2 щось=something термінове=urgent .
      also: (S (V R) / R S V) , L2 (V2 S2)
      not: хіба_що > крім / без / замість @unless-with(хіба_що)
    exception-or-requirement.2:
      say: S [ ти=you ] | V можеш=can>may-allowed | Vb узяти=take:узяти>borrow | O мій=my фургон=van , | L2 якщо=if>as-long-as@provided-with(якщо_тільки) [ тільки=only:тільки ] | V2 їздитимеш=drive:їздити+FUTURE+you | M2 обережно=carefully .
      also:
        - (S (V-Vb O) / O (S V-Vb)) , L2 (V2 M2) / L2 (V2 M2) , S V Vb O / V Vb O , L2 S (V2 M2) / L2 S (V2 M2) , V Vb O
        - ти можеш узяти мій фургон, тільки якщо їздитимеш обережно.
        - ти можеш узяти мій фургон, тільки якщо обережно їздитимеш.
        - можеш узяти мій фургон, тільки якщо ти їздитимеш обережно.
    exception-or-requirement.3:
      say: S [ ми=we ] | V не=not отримаємо=get+FUTURE | O столика=table:столик , | L2 якщо=if>unless@unless-with(якщо_не) | V2 не=not забронюємо=book-verb+FUTURE>reservation | O2 [ його=it ] .
      also: (S (V O) / O (S V) / V S O) , L2 (V2 O2) / L2 S V2 O , (V O2) / L2 V2 O , S (V O2) / L2 (V2 O2) , (S (V O) / O (S V) / V S O) / L2 S (V2 O2) , (V O)
      not: якщо не забронюємо > якби не забронюємо @word-for-this-sense(якщо,якби) / якщо забронюємо не @negation-before-verb / без забронюємо @unless-with(якщо_не)
    exception-or-requirement.4:
      say: V@verb-before-new-subject підійде=fit+FUTURE>fine-acceptable | S будь-який=any хостел=hostel , | L2 якщо=if>as-long-as@provided-with(якщо_тільки) [ тільки=only:тільки ] | S2 [ він=it ] | C2 чистий=clean .
      also:
        - S V , L2 S2 C2 / S , L2 S2 C2 , V
        - підійде будь-який хостел, якщо він тільки чистий.
        - підійде будь-який хостел, тільки якщо він чистий.
        - будь-який хостел підійде, тільки якщо він чистий.
        - якщо тільки хостел чистий, підійде будь-який.
    exception-or-requirement.5:
      say: S оркестр=orchestra | V гратиме=play-music+FUTURE | P просто_неба=outdoors , | L2 якщо=if>unless@unless-with(якщо_не) | V2 не=not буде=be+FUTURE>exist | S2 бурі=storm+GENITIVE .
      also: (S V P) , L2 (V2 S2) / L2 (V2 S2) , (S V P)
      not: не буде бурі > не буде буря / не буде бурю @negation-case(GENITIVE) / ні буде бурі @unless-with(якщо_не)
    story.1:
      say: L2 якщо=if | S2 ти=you | V2 посидиш_із_дитиною=babysit+FUTURE | T2 в=in>on суботу=saturday , | S я=i | V приготую=cook:приготувати+FUTURE | R тобі=you+DATIVE | O вечерю=dinner .
    story.2:
      say: S Ніна=nina | V вагається=hesitate , | L2 бо=because:бо | T2 досі=still | V2 пам’ятає=remember | O2 його=his жахливий=horrible капусняк=cabbage+soup:капусняк .
    story.3:
      say: S ми=we>i із=with>and Сарою=sara | V пропустимо=miss-event+FUTURE | O джазовий=jazz:джазовий концерт=concert , | L2 якщо=if>unless | S2 ти=you | V2 не=not допоможеш=help+FUTURE .
    story.4:
      say: S я=i | V прийду=come+FUTURE , | L2 якщо_тільки=as-long-as | S2 ти=you | V2 пообіцяєш=promise+FUTURE | V2b не=not готувати=cook !
    story.5:
      say: T у=in>on суботу=saturday | S Омар=omar | V замовляє=order:замовляти | O піцу=pizza , | L2 а=and:а | S2 його=his донька=daughter | M2 щиро=warmly | V2 дякує=thank | R2 Ніні=nina+DATIVE .
      clauses: 2=main
  questions:
    - Куди хочуть піти Омар і Сара? | На концерт. | На весілля. | До ресторану.
    - Що має пообіцяти Омар? | Не готувати. | Не запізнюватися. | Не співати.

what-happened:
  title: Що трапилося
  patterns:
    background-and-event:
      name: Що тривало, коли щось сталося
      shape:
        - S V , коли V S
        - поки S V , S V
      notes: background-and-event(прасував,задзвонив) imperfective-for-ongoing perfective-for-whole
      forms:
        - прасував → випрасував
        - дзвонив → задзвонив
        - робили → зробили
    before-after-doing:
      name: Одна дія до або після іншої
      shape:
        - перш_ніж V , S V
        - після_того_як S V , S V
      notes: before-with(перш_ніж) after-with(після_того_як)
      forms:
        - перш ніж іти
        - перед тим як підписати
        - після того як розтане
  sentences:
    background-and-event.1:
      say: S я=i | V прасував=iron-verb+PAST+IMPERFECTIVE@background-and-event(прасував,задзвонив) | O сорочку=shirt , | L2 коли=when-link | V2 задзвонив=ring-verb+PAST+PERFECTIVE | S2 телефон=phone .
      also:
        - (S (V O) / O (S V) / V S O) , L2 (V2 S2) / L2 (V2 S2) , S (V O) / L2 S V O , (V2 S2)
        - (V2 S2) , L2 S V O
      not: прасував > був прасувати @imperfective-for-ongoing / прасуватиму @tense-matches-time / прасувати @form-needed(PAST)
    background-and-event.2:
      say: S Ніна=nina | V травмувала=hurt-injure+PAST | O зап’ястя=wrist , | L2 коли=when-link>while | V2 грала=play+PAST+IMPERFECTIVE@imperfective-for-ongoing | O2 в=in теніс=tennis .
      also:
        - (S (V O) / O (S V) / V S O) , L2 (V2 O2) / L2 S V2 O2 , V O / L2 V2 O2 , S V O / S , L2 V2 O2 , V O
        - L2 S V2 O2 , O V
        - S V2 O2 , L2 V O
      not: грала > грає / гратиме @tense-matches-time / грав @verb-agrees-gender
    background-and-event.3:
      say: S ми=we | V переїжджали=cross:переїжджати+PAST+IMPERFECTIVE@background-and-event(переїжджали,заглух) | O міст=bridge , | L2 коли=when-link | V2 заглух=stop:заглухнути+PAST+PERFECTIVE | S2 двигун=engine .
      also: (S (V O) / O (S V) / V S O) , L2 (V2 S2) / L2 (V2 S2) , S (V O) / L2 S V O , (V2 S2) / (V2 S2) , L2 S V O
    background-and-event.4:
      say: L2 поки=while | S2 всі=everyone | V2 спали=sleep+PAST+IMPERFECTIVE@background-and-event(спали,заліз) , | P у=into будинок=house | V@verb-before-new-subject заліз=enter:залізти+PAST+PERFECTIVE | S грабіжник=burglar .
      also: L2 S2 V2 , (P V S) / (P V S) , L2 S2 V2 / S , L2 S2 V2 , V P
      not: спали > поспали @imperfective-for-ongoing / спатимуть @tense-matches-time / спав @verb-agrees
    background-and-event.5:
      say: O що=what | S ви=you:ви | V робили=do+PAST+IMPERFECTIVE@background-and-event(робили,почули) , | L2 коли=when-link | V2 почули=hear:почути+PAST+PERFECTIVE | O2 вибух=explosion ?
      also:
        - (O S) V , L2 (V2 O2) / L2 V2 O2 , O S V / L2 S V2 O2 , O V / O V , L2 S V2 O2
        - S , L2 V2 O2 , O V
    before-after-doing.1:
      say: V помий=wash:помити+IMPERATIVE | O руки=hand , | L2 перш_ніж=before:перш_ніж@before-with(перш_ніж) | V2 торкатися=touch+INFINITIVE | O2 рани=wound+GENITIVE@verb-takes-case(торкатися,GENITIVE) .
      also: (V O) , L2 (V2 O2) / L2 (V2 O2) , (V O)
      not: перш_ніж > перед / до / раніше @before-with(перш_ніж)
    before-after-doing.2:
      say: L2 після_того_як=after:після_того_як@after-with(після_того_як) | S2 Мія=mia | V2 розпакувала=unpack+PAST | O2 валізу=suitcase , | S [ вона=she ] | M трохи=a-little>short | V подрімала=nap:подрімати+PAST .
      also: L2 S2 (V2 O2) , S (M V) / S2 (M V) , L2 S V2 O2 / L2 S V2 O2 , S2 (M V) / S2 , L2 V2 O2 , (M V)
      not: після_того_як > після / після що / по @after-with(після_того_як)
    before-after-doing.3:
      say: S [ я=i ] | T завжди=always | V перевіряю=check:перевіряти | O прогноз=forecast , | L2 перш_ніж=before:перш_ніж@before-with(перш_ніж) | V2 іти=go+INFINITIVE | V2b рибалити=fish-verb .
      also:
        - (S T V O / T S V O / S V T O / O S T V) , L2 V2 V2b / L2 V2 V2b , S (T V O / T O V / O T V) / S , L2 V2 V2b , T V O / S T , L2 V2 V2b , V O
        - T , L2 V2 V2b , S V O
      not: іти > іде / ішов / іди @verb-form-after(перш_ніж,INFINITIVE)
    before-after-doing.4:
      say: L2 після_того_як=after:після_того_як@after-with(після_того_як) | S2 масло=butter | V2 розтане=melt+FUTURE , | V додай=add+IMPERATIVE | O решту=other:решта інгредієнтів=ingredient+GENITIVE .
      also: L2 (S2 V2) , (V O) / (V O) , L2 (S2 V2)
    before-after-doing.5:
      say: S вони=they | V обговорили=discuss+PAST | O угоду=agreement , | L2 перед_тим_як=before:перед_тим_як@before-with(перед_тим_як) | O2 [ її=it ] | V2 підписати=sign+INFINITIVE .
      also:
        - (S (V O) / O (S V) / V S O) , L2 (O2 V2) / L2 V2 O , S (V O2) / L2 (O2 V2) , S V O
        - S , L2 (O2 V2) , V O / S , L2 V2 O , (V O2)
    story.1:
      say: S Лео=leo | V чекав=wait+PAST | M із=with Мією=mia | P в=in>at аеропорту=airport , | L2 коли=when-link | V2 помітив=notice+PAST | O2 проблему=problem .
    story.2:
      say: L2 перш_ніж=before:перш_ніж | V2 вийти=leave | P2 з=from дому=home , | S я=i | V поклав=put+PAST | O паспорт=passport | P у=in надійне=reliable>safe місце=place , | L3 але=but | P3 куди=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 після_того_як=after:після_того_як | S2 Мія=mia | V2 обшукала=search-through+PAST | O2 весь=all його=his багаж=luggage , | S вона=she | V зітхнула=sigh+PAST | L3 й=and | V3 сіла=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Лео=leo | V викликав=call:викликати+PAST | O таксі=taxi , | L2 коли=when-link | S2 вона=she | M2 раптом=suddenly | V2 захихотіла=giggle+PAST .
    story.5:
      say: L а=and:а | O що=what | S ти=you | V тримаєш=hold | P у=in другій=second>other руці=hand ?
  questions:
    - Де був паспорт? | У Лео в руці. | У Лео в багажі. | У Лео вдома.
    - Що робив Лео, коли Мія захихотіла? | Викликав таксі. | Купував квиток. | Відкривав валізу.

goals:
  title: Цілі
  patterns:
    own-purpose:
      name: Навіщо ви щось робите
      shape: S V , щоб V O
      notes: purpose-with(щоб) verb-form-after(щоб,INFINITIVE)
      forms:
        - щоб відкрити
        - для того, щоб отримати
    purpose-for-others:
      name: Дія заради когось іншого
      shape: S V , щоб S V
      notes: purpose-for-other-with(щоб) verb-form-after(щоб,PAST)
      forms:
        - я можу → щоб я міг
        - ви не впадете → щоб ви не впали
  sentences:
    own-purpose.1:
      say: S Том=tom | V відкладає=save-money | O гроші=money , | L2 щоб=so-that@purpose-with(щоб) | V2 відкрити=open:відкрити+INFINITIVE | O2 ресторан=restaurant .
      also: (S (V O) / O (S V) / V S O) , L2 (V2 O2) / L2 V2 O2 , S (V O) / S , L2 V2 O2 , V O
      not: щоб відкрити > для відкрити / що відкрити @purpose-with(щоб) / щоб відкриє @verb-form-after(щоб,INFINITIVE)
    own-purpose.2:
      say: S [ я=i ] | V займаюся=do:займатися | O йогою=yoga+INSTRUMENTAL@verb-takes-case(займатися,INSTRUMENTAL) , | L2 щоб=so-that@purpose-with(щоб) | V2 зменшити=reduce+INFINITIVE | O2 стрес=stress .
      also: (S (V O) / O (S V) / V S O) , L2 (V2 O2) / L2 V2 O2 , S (V O) / S , L2 V2 O2 , V O
      not: зменшити > зменшу / зменшую / зменшення @verb-form-after(щоб,INFINITIVE)
    own-purpose.3:
      say: S Ніна=nina | M наполегливо=hard-adv | V навчається=study:навчатися , | L2 щоб=so-that@purpose-with(щоб) | V2 отримати=get+INFINITIVE | O2 стипендію=scholarship .
      also: (S M V) , L2 (V2 O2) / L2 V2 O2 , S (M V) / S , L2 V2 O2 , (M V)
    own-purpose.4:
      say: S [ ми=we ] | V піднялися=climb:піднятися+PAST | P на=on пагорб=hill , | L2 щоб=so-that@purpose-with(щоб) | V2 подивитися=watch:подивитися+INFINITIVE | O2 [ на=on ] схід_сонця=sunrise .
      also:
        - (S V P) , L2 (V2 O2)
        - S V P V2 O2 ~L2
        - щоб подивитися на схід сонця, ми піднялися на пагорб.
        - S , L2 V2 O2 , V P
    own-purpose.5:
      say: V натисніть=press+IMPERATIVE | O зелену=green кнопку=button , | L2 щоб=so-that@purpose-with(щоб) | V2 підтвердити=confirm+INFINITIVE | O2 платіж=payment .
      also: (V O) , L2 (V2 O2) / L2 V2 O2 , V O
      not: щоб підтвердити > для підтвердити / до підтвердити @purpose-with(щоб) / щоб підтвердите @verb-form-after(щоб,INFINITIVE)
    purpose-for-others.1:
      say: V говоріть=speak+IMPERATIVE | M повільно=slowly , | L2 щоб=so-that@purpose-for-other-with(щоб) | S2 я=i | V2 міг=can+PAST@verb-form-after(щоб,PAST) | O2 усе=everything | V2b перекласти=translate .
      also: (V M) , L2 S2 (V2 O2 V2b) / L2 S2 V2 (O2 V2b) , V M
      not: міг > можу / зможу / могти @verb-form-after(щоб,PAST)
    purpose-for-others.2:
      say: S Омар=omar | V засунув=close:засунути+PAST | O штори=curtain , | L2 щоб=so-that@purpose-for-other-with(щоб) | S2 Сара=sara | V2 могла=can+PAST | V2b поспати=sleep:поспати .
      also: (S (V O) / O (S V) / V S O) , L2 S2 (V2 V2b) / L2 S2 V2 V2b , S V O / S , L2 S2 V2 V2b , V O
      not: могла > може / могти @verb-form-after(щоб,PAST) / міг @verb-agrees-gender
    purpose-for-others.3:
      say: S [ я=i ] | V потримаю=hold:потримати+FUTURE | O драбину=ladder , | L2 щоб=so-that@purpose-for-other-with(щоб) | S2 ви=you:ви | V2 не=not впали=fall+PAST .
      also:
        - (S (V O) / O (S V) / V S O) , L2 S2 V2 / L2 S2 V2 , S (V O)
        - S , L2 S2 V2 , V O
      not: впали > впадете / впасти / падаєте @verb-form-after(щоб,PAST)
    purpose-for-others.4:
      say: S [ ми=we ] | V говоримо=speak>whisper | M пошепки=whisper:пошепки , | L2 щоб=so-that@purpose-for-other-with(щоб) | S2 діти=child | O2 [ нас=we ] | V2 не=not почули=hear:почути+PAST .
      also:
        - S (V M) , L2 (S2 O2 V2) / L2 (S2 O2 V2) , S (V M)
        - S , L2 S2 (O2 V2) , V M
    purpose-for-others.5:
      say: S вона=she | V намалювала=draw:намалювати+PAST | O схему=diagram , | L2 щоб=so-that@purpose-for-other-with(щоб) | S2 усі=everyone | V2 зрозуміли=understand:зрозуміти+PAST .
      also:
        - (S (V O) / O (S V) / V S O) , L2 (S2 V2) / L2 (S2 V2) , S V O
        - S , L2 S2 V2 , V O
    story.1:
      say: S Том=tom | V продає=sell:продавати | O свій=his:свій фургон=van , | L2 щоб=so-that | V2 купити=buy | O2 обладнання=equipment | R2 для=for нового=new ресторану=restaurant .
    story.2:
      say: T першого=first вечора=evening | P в=in районі=neighborhood | V немає=not+exist>exist+none | S електрики=electricity .
    story.3:
      say: S пан_Сілва=mr-silva | V приносить=bring:приносити | O свічки=candle , | L2 щоб=so-that | S2 Том=tom | V2 міг=can+PAST | V2b готувати=cook .
    story.4:
      say: S єдине=only-adj освітлене=bright:освітлений вікно=window на=on вулиці=street | T невдовзі=soon:невдовзі | V приваблює=attract | O натовп=crowd допитливих=curious .
    story.5:
      say: T наступного=next вечора=evening | S Том=tom | V вимикає=turn-off | O світло=light-lamp | M сам=self:сам .
  questions:
    - Що продає Том? | Свій фургон. | Свою плиту. | Свою квартиру.
    - Що приваблює людей до ресторану? | Світло у вікні. | Запах їжі. | Низькі ціни.

passing-it-on:
  title: Чужі слова
  patterns:
    reporting-statements:
      name: Переказ чужих слів
      shape: S сказав , що S V
      notes: that-clause-with(що) reported-tense-stays
      forms:
        - «Я виснажена» → сказала, що вона виснажена
        - «Рейс затримається» → оголосила, що рейс затримається
    question-inside:
      name: Питання всередині речення
      shape:
        - S V , де S
        - S V , чи V S
      notes: indirect-question-with(чи) content-after-verb
      forms:
        - Де аптека? → Ви знаєте, де аптека?
        - Посилка прийшла? → Перевірте, чи прийшла посилка
  sentences:
    reporting-statements.1:
      say: S Сара=sara | V сказала=say+PAST , | L2 що=that-clause@that-clause-with(що) | S2 [ вона=she ] | C2 виснажена=exhausted@reported-tense-stays .
      clauses: 2=O
      also: (S V) , L2 (S2 C2)
      not: що вона виснажена > щоб вона виснажена @word-for-this-sense(що,щоб) / що вона виснажений @adjective-agrees / що її виснажена @subject-case(NOMINATIVE)
    reporting-statements.2:
      say: S орендодавець=landlord | V сказав=tell+PAST | R [ мені=i+DATIVE ] , | L2 [ що=that-clause ] | S2 електрика=electricity | V2 входить=include:входити@reported-tense-stays | O2 в=into орендну_плату=rent-noun .
      clauses: 2=O
      also: (S V R) , L2 (S2 V2 O2)
    reporting-statements.3:
      say: S Ніна=nina | V каже=say:казати , | L2 [ що=that-clause@that-clause-with(що) ] | E2 в=at неї=she | S2 алергія=allergic:алергія на=on>to арахіс=peanut .
      clauses: 2=O
      also:
        - (S V) , L2 E2 S2
        - Ніна каже, що в неї на арахіс алергія.
        - Ніна каже, що на арахіс в неї алергія.
      not: що > щоб / який / те @that-clause-with(що)
    reporting-statements.4:
      say: S ти=you [ ж=EMPHASIS ] | V казав=tell:казати+PAST | R [ мені=i+DATIVE ] , | L2 [ що=that-clause ] | S2 соус=sauce | X2 не=not | C2 гострий=spicy@reported-tense-stays !
      clauses: 2=O
      also: S R V , L2 S2 X2 C2
    reporting-statements.5:
      say: S авіакомпанія=airline | V оголосила=announce+PAST , | L2 що=that-clause | S2 рейс=flight | V2 затримається=late:затриматися+FUTURE@reported-tense-stays .
      clauses: 2=O
      also:
        - S V , L2 V2 S2
        - "S V : S2 V2 ~L2"
      not: затримається > затримається би @reported-tense-stays / буде затриматися / затриматися @form-needed(FUTURE)
    question-inside.1:
      say: S [ ви=you:ви ] | V [ не=not@soften-with(не) ] знаєте=know , | P2 де=where@indirect-question-with(де) | S2@focus-last найближча=near-adj+SUPERLATIVE аптека=pharmacy ?
      clauses: 2=O
      also: P2 S2 , S V / V S , P2 S2
      not: де > куди @word-for-this-sense(де,куди) / що де @word-not-needed(що) / якщо де @word-not-needed(якщо)
    question-inside.2:
      say: S Мія=mia | V запитала=ask+PAST , | L2 чи=whether@indirect-question-with(чи) | S2 доставка=delivery | C2 безплатна=free-of-charge .
      clauses: 2=O
      also: S V , L2 C2 S2 / L2 (S2 C2) , V S
      not: чи > якщо @word-for-this-sense(чи,якщо) / або / якби @indirect-question-with(чи)
    question-inside.3:
      say: S [ я=i ] | V не=not пам’ятаю=remember , | M2 скільки=how-much@indirect-question-with(скільки) | V2 коштує=cost | S2 страхування=insurance .
      clauses: 2=O
      also: (S V) , M2 (V2 S2) / M2 (V2 S2) , S V
    question-inside.4:
      say: S професорка=professor:професорка | V пояснила=explain+PAST , | M2 чому=why@indirect-question-with(чому) | S2 експеримент=experiment | V2 провалився=fail+PAST .
      clauses: 2=O
      also:
        - (S V) , M2 (S2 V2)
        - M2 (S2 V2) , (S V)
    question-inside.5:
      say: S ви=you:ви | V [ не=not ] могли=can б=CONDITIONAL | Vb перевірити=check , | L2 чи=whether@indirect-question-with(чи) | V2 прийшла=come+PAST>arrive | S2 [ моя=my ] посилка=package ?
      clauses: 2=O
      also:
        - (S V) Vb , L2 (V2 S2)
        - ви могли б перевірити, чи не прийшла моя посилка?
        - V Vb , L2 (V2 S2) ~S
        - ви б не могли перевірити, чи прийшла моя посилка?
        - ви б не могли перевірити, чи моя посилка прийшла?
      not: чи > якщо @word-for-this-sense(чи,якщо) / або / якби @indirect-question-with(чи)
    story.1:
      say: S Лео=leo | V каже=tell:казати | R Томові=tom+DATIVE , | L2 що=that-clause | T2 сьогодні_ввечері=tonight | V2 прийде=come+FUTURE | S2 відомий=famous ресторанний=restaurant:ресторанний>food критик=critic .
      clauses: 2=O
    story.2:
      say: S Том=tom | V не=not знає=know , | C2 хто=who | S2 цей=this критик=critic , | L3 тому=so | S3 кожен=every гість=guest | V3 отримує=get:отримувати | O3 безплатний=free-of-charge десерт=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T опівночі=at+midnight | S Лео=leo | V телефонує=call | L2 й=and | V2 питає=ask:питати , | L3 чи=whether | M3 добре=well | V3 минув=pass:минути+PAST>go | S3 вечір=evening .
      clauses: 2=main 3=O2
    story.4:
      say: S усі=everyone | V були=be+PAST | C в_захваті=delighted:у_захваті , | L2 але=but | S2 хто=who>which з=from гостей=guest | V2 був=be+PAST | C2 критиком=critic ?
      clauses: 2=main
    story.5:
      say: "X вибач=sorry , | S я=i | V переплутав=confuse-mix-up+PAST | O дати=date : | S2 критикиня=critic:критикиня | V2 прийде=come+FUTURE | T2 завтра=tomorrow ."
      clauses: 2=main
  questions:
    - Що Том дає кожному гостеві? | Десерт. | Каву. | Знижку.
    - Чому Лео вибачається? | Він помилився з днем. | Він забув заплатити. | Він розбудив Тома.

at-work:
  title: На роботі
  patterns:
    asking-someone-to:
      name: Прохання й доручення
      shape:
        - S попросити O V
        - S звеліти R V
        - S хотіти , щоб S V
      notes: verb-form-after(попросити,INFINITIVE) verb-takes-case(звеліти,DATIVE) ask-someone-with(щоб)
      forms:
        - попросити Мію підготувати
        - звеліти учням не перебивати
        - хочу, щоб ви прийшли
    how-long-since:
      name: Як довго й відколи
      shape:
        - S V вже T
        - S V з T
        - S V , відколи S V
      notes: present-for-continuing duration-with(вже) since-with(з)
      forms:
        - працює вже шість років
        - вівторок → з вівторка
  sentences:
    asking-someone-to.1:
      say: S пані_Новак=ms-novak | V попросила=ask-request+PAST | O Мію=mia+ACCUSATIVE | Vb підготувати=prepare+INFINITIVE@verb-form-after(попросити,INFINITIVE) | Ob презентацію=presentation .
      also: (S (V O) / O (S V) / V S O) Vb Ob / S V O Ob Vb / Vb Ob S V O / S V Vb Ob O
      not: Мію підготувати > Мія підготувати @object-case(ACCUSATIVE) / Мію підготує / Мію підготувала @verb-form-after(попросити,INFINITIVE)
    asking-someone-to.2:
      say: S [ моя=my ] начальниця=boss:начальниця | V звеліла=tell-instruct+PAST | R [ мені=i+DATIVE@verb-takes-case(звеліти,DATIVE) ] | Vb оновити=update+INFINITIVE | O сайт=website .
      also:
        - (S V R) (Vb O)
        - Vb O R V S
      not: мені > мене / я / мною @verb-takes-case(звеліти,DATIVE)
    asking-someone-to.3:
      say: S [ ви=you:ви ] | V хочете=want , | L2 щоб=so-that@ask-someone-with(щоб) | S2 я=i | V2 прийшла=come+PAST>attend | P2 на=to:на нараду=meeting ?
      clauses: 2=O
      also: (S V) , L2 (S2 (V2 P2) / P2 V2 S2)
      not: прийшла > прийти / прийду @verb-form-after(щоб,PAST) / прийшов @form-matches-speaker
    asking-someone-to.4:
      say: S Омар=omar | V звелів=tell-instruct+PAST | R [ своїм=his:свій ] учням=student:учень+DATIVE | Vb не=not перебивати=interrupt+INFINITIVE@verb-form-after(звеліти,INFINITIVE) | O [ його=he ] .
      also: (S V R) (Vb O)
    asking-someone-to.5:
      say: X [ будь_ласка=please ] , | V попросіть=ask-request+IMPERATIVE | O їх=they | Vb доставити=deliver+INFINITIVE@verb-form-after(попросити,INFINITIVE) | Ob товар=goods | T у=in>on понеділок=monday .
      also: (X , V O / V O , X , / V , X , O) (Vb Ob T) / V O (Vb Ob T) , X
    how-long-since.1:
      say: S Сара=sara | V працює=work@present-for-continuing | P в=in>at цій=this клініці=clinic | X [ вже=already>for-duration ] | T шість=six років=year .
      also: (S (V P X-T) / X T S (V P) / P S (V X-T) / (P X-T) (S V) / X T V S P) / S X V (P T)
      not: шість років > для шість років @word-not-needed(для) / шість роки / шість рік @number-takes-form(шість,GENITIVE)
    how-long-since.2:
      say: T як_довго=how-long | S [ ви=you:ви ] | V працюєте=work>be@present-for-continuing | C журналістом=journalist+INSTRUMENTAL@complement-case(INSTRUMENTAL) ?
      also:
        - (T S) (V C)
        - T V S C / C (T S) V
      not: журналістом > журналісті / журналіста / журналісту @complement-case(INSTRUMENTAL)
    how-long-since.3:
      say: S [ ми=we ] | V чекаємо=wait@present-for-continuing | O [ на=on>for ] ваше=your:ваш рішення=decision | T з=since:з@since-with(з) вівторка=tuesday+GENITIVE .
      also: (S (V O T) / T S (V O) / O S (V T) / (T O) (S V) / V S (O T) / T V S O)
      not: з вівторка > з вівторок / з вівторком @preposition-takes-case(з,GENITIVE) / відколи вівторка @word-for-this-sense(з,відколи)
    how-long-since.4:
      say: S він=he | C безробітний=unemployed , | L2 відколи=since@since-with(відколи) | V2 закрився=close:закритися+PAST | S2 завод=factory .
      also:
        - (S C) , L2 (V2 S2) / L2 (V2 S2) , S C
        - S , L2 (V2 S2) , C
    how-long-since.5:
      say: S [ я=i ] | V аналізую=analyze@present-for-continuing | O ці=this результати=result | X [ вже=already>for-duration ] | T три=three години=hour .
      also: (S (V O X-T) / X T S (V O) / O S (V X-T) / X T V S O) / S X V (O T)
    story.1:
      say: S пані_Новак=ms-novak | V просить=ask-request:просити | O Мію=mia | Vb розробити=design-verb:розробити | Ob логотип=logo | R для=for пекарні=bakery .
    story.2:
      say: S я=i | V малюю=draw | T з=since:з понеділка=monday , | L2 і=and | S2 всі=all>every ідеї=idea | C2 нікудишні=useless !
      clauses: 2=main
    story.3:
      say: S пані_Новак=ms-novak | V відхиляє=reject:відхиляти | O десять=ten малюнків=drawing , | L2 але=but | V2 пильно_дивиться=stare | O2 на=on>at просте=plain коричневе=brown коло=circle .
      clauses: 2=main
    story.4:
      say: S я=i | V хочу=want , | L2 щоб=so-that | S2 ви=you:ви | V2 надіслали=send+PAST | R2 пекареві=baker+DATIVE | O2 це=this чудове=magnificent печиво=cookie .
      clauses: 2=O
    story.5:
      say: S Мія=mia | V киває=nod | L2 й=and | M2 потай=secretly | V2 дякує=thank | R2 чашці=cup кави=coffee , | S3 яка=RELATIVE | V3 залишила=leave-behind+PAST | O3 цей=this слід=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Кому потрібен логотип? | Пекареві. | Лікареві. | Перукареві.
    - Звідки взялося коричневе коло? | Від чашки кави. | Від зламаної ручки. | Від шоколадного печива.

then-and-now:
  title: Колись і тепер
  patterns:
    past-habits:
      name: Колишні звички
      shape:
        - раніше S V
        - колись S V
      notes: past-habit-with(раніше) imperfective-for-ongoing
      forms:
        - грати → грав, грала, грали
        - збирати → збирав, збирала, збирали
    start-stop-become:
      name: Почати, перестати, стати
      shape:
        - S почати V
        - S перестати V
        - S стати C
      notes: start-stop-with(почати) verb-form-after(перестати,IMPERFECTIVE) become-with(стати) complement-case(INSTRUMENTAL)
      forms:
        - почала ходити
        - перестав голитися
        - дослідниця → стати дослідницею
  sentences:
    past-habits.1:
      say: T раніше=earlier@past-habit-with(раніше) | S [ я=i ] | Tb щодня=every+day | V грала=play-music+PAST+IMPERFECTIVE | O на=on флейті=flute .
      also: (T S) (Tb V O) / O (T S) (Tb V) / T Tb S V O / S V T (O Tb) / S Tb T V O
      not: грала > зіграла @imperfective-for-ongoing / граю @tense-matches-time / грав @form-matches-speaker
    past-habits.2:
      say: T колись=formerly@past-habit-with(колись) | S пан_Сілва=mr-silva | V проєктував=design-verb+PAST+IMPERFECTIVE | O двигуни=engine для=for кораблів=ship .
      also:
        - (S (V O T) / T S (V O) / O S (V T) / (T O) (S V) / V S (O T) / T V S O)
        - колись пан Сілва проєктував для кораблів двигуни.
    past-habits.3:
      say: T раніше=earlier@past-habit-with(раніше) | S ми=we | V плавали=swim+PAST+IMPERFECTIVE | P біля=near водоспаду=waterfall .
      also: (S (V P T) / T S (V P) / P S (V T) / (T P) (S V) / V S (P T) / T V S P)
      not: плавали > плаваємо @tense-matches-time / попливли @imperfective-for-ongoing / плавав @verb-agrees
    past-habits.4:
      say: S [ ви=you:ви ] | T раніше=earlier@past-habit-with(раніше) | V збирали=collect+PAST+IMPERFECTIVE | O листівки=postcard ?
      also: (S (V O T) / T S (V O) / O S (V T) / (T O) (S V) / V S (O T) / T V S O)
      not: збирали > збираєте @tense-matches-time / збирав / збирати @verb-agrees
    past-habits.5:
      say: T раніше=earlier | S [ мої=my ] батьки=parent | V не=not замикали=lock:замикати+PAST+IMPERFECTIVE@imperfective-for-ongoing | O дверей=door+GENITIVE .
      also: (S (V O T) / T S (V O) / O S (V T) / (T O) (S V) / V S (O T) / T V S O)
      not: замикали > замикають / замкнуть @tense-matches-time / замикав @verb-agrees
    start-stop-become.1:
      say: S Мія=mia | V почала=start+PAST@start-stop-with(почати) | Vb ходити=go:ходити+IMPERFECTIVE | P до=to спортзалу=gym .
      also: (S V) (Vb P) / (S P) V Vb
      not: ходити > піти @verb-form-after(почати,IMPERFECTIVE) / ходить / ходила @verb-form-after(почати,INFINITIVE)
    start-stop-become.2:
      say: S [ ваша=your:ваш ] донька=daughter | V перестала=stop-doing+PAST@start-stop-with(перестати) | Vb кашляти=cough+IMPERFECTIVE | T вночі=at+night ?
      also: (S V) (Vb T) / (S T) V Vb
      not: кашляти > кашлянути @verb-form-after(перестати,IMPERFECTIVE) / кашляє / кашляла @verb-form-after(перестати,INFINITIVE)
    start-stop-become.3:
      say: T після=after закінчення_університету=graduation | S Ніна=nina | V хоче=want | Vb стати=become@become-with(стати) | C дослідницею=researcher:дослідниця+INSTRUMENTAL .
      also:
        - S (T V) Vb C / S V Vb C T
        - S V Vb T C / C S V Vb T
      not: дослідницею > дослідниця / дослідницю / дослідниці @complement-case(INSTRUMENTAL)
    start-stop-become.4:
      say: S [ я=i ] | V перестав=stop-doing+PAST@start-stop-with(перестати) | Vb голитися=shave , | L2 бо=because:бо | V2 хотів=want+PAST [ відпустити=grow:відпустити ] | O2 бороду=beard .
      also:
        - (S (V Vb) / Vb S V / V S Vb) , L2 (V2 O2)
        - я перестав голитися, бо хотів бороду відпустити.
        - V Vb , L2 S V2 O2
    start-stop-become.5:
      say: S клімат=climate | P у=in цьому=this регіоні=region | V стає=become:ставати@become-with(ставати) | C сухішим=dry+COMPARATIVE+INSTRUMENTAL .
      also: (S P) (V C) / S V C P / P V C S
    story.1:
      say: T колись=formerly | S пан_Сілва=mr-silva | V танцював=dance+PAST | M із=with дружиною=wife | P біля=near>next-to фонтана=fountain .
    story.2:
      say: L2 після_того_як=after:після_того_як | S2 вона=she | V2 померла=die+PAST , | S він=he | V перестав=stop-doing+PAST | P туди=there:туди | Vb ходити=go:ходити | L3 і=and | V3 став=become+PAST | C3 самотнім=lonely .
      clauses: 3=main
    story.3:
      say: T якось=one-day:якось у=in неділю=sunday | S Омар=omar | V приводить=take-somewhere:приводити | O його=he | P туди=there:туди | L2 й=and | V2 починає=start:починати | V2b грати=play-music | O2 її=her улюблену=favorite пісню=song .
      clauses: 2=main
    story.4:
      say: S маленька=small донька=daughter Омара=omar | V хапає=grab | O пана_Сілву=mr-silva | M за=by:за руки=hand , | L2 і=and | S2 вони=they | V2 танцюють=dance .
      clauses: 2=main
    story.5:
      say: S моя=my дружина=wife | X теж=also | V наступала=step-verb+PAST | E мені=i+DATIVE>my | P на=on ноги=foot !
  questions:
    - Де пан Сілва колись танцював із дружиною? | Біля фонтана. | На мосту. | У своєму саду.
    - Хто танцює з паном Сілвою тепер? | Донька Омара. | Дружина Омара. | Мати Омара.

the-news:
  title: Новини
  patterns:
    what-was-done:
      name: Що з чимось зробили
      shape:
        - O було V+но
        - O V+ли
      notes: passive-with(-но) impersonal-no-subject object-case(ACCUSATIVE)
      forms:
        - пошкодити → пошкоджено
        - виявити → виявлено
        - відкрити → відкрито
        - попередити → нас попередили
    people-in-general:
      name: Що люди роблять загалом
      shape:
        - P V O
        - люди V O
        - не варто V
      notes: people-in-general-with(-ють) left-unsaid
      forms:
        - готувати → готують
        - святкувати → святкують
        - їсти → їдять
  sentences:
    what-was-done.1:
      say: O старий=old міст=bridge | V [ було=be+PAST ] пошкоджено=damage-verb+IMPERSONAL@passive-with(-но) | M бурею=storm+by@means-case(INSTRUMENTAL) .
      also: (O V M)
      not: було пошкоджено > був пошкоджено / були пошкоджено @word-never-changes(було) / було пошкодити @form-needed(IMPERSONAL)
      notes: impersonal-no-subject
    what-was-done.2:
      say: T учора=yesterday | P на=on>at кордоні=border | V [ було=be+PAST ] заарештовано=arrest+IMPERSONAL@passive-with(-но) | O двох=two+ACCUSATIVE чоловіків=man .
      also:
        - (T P V O)
        - двох чоловіків було учора заарештовано на кордоні.
      not: заарештовано > заарештовані / заарештований / заарештувати @form-needed(IMPERSONAL)
    what-was-done.3:
      say: O бібліотеку=library+ACCUSATIVE | V відбудують=rebuild+FUTURE+PLURAL@passive-with(відбудують) | T наступного=next року=year .
      also: (O V T)
      not: бібліотеку > бібліотека / бібліотеці / бібліотекою @object-case(ACCUSATIVE)
    what-was-done.4:
      say: P у=in печері=cave | V виявлено=discover+IMPERSONAL@passive-with(-но) | O рідкісного=rare павука=spider+ACCUSATIVE .
      also: (P V O)
      not: рідкісного павука > рідкісний павук / рідкісного павук @animate-object / рідкісний павука @adjective-agrees
    what-was-done.5:
      say: O нас=we+ACCUSATIVE | V не=not попередили=warn+PAST+PLURAL@passive-with(попередили) | Ob про=about ризики=risk .
      also: (O V Ob)
    people-in-general.1:
      say: P в=in Індії=india | V готують=cook+PLURAL>cook+people@people-in-general-with(готують) | M із=with багатьма=many різними=different спеціями=spice .
      also: (P V M)
      not: готують > готує / готувати / готуються @people-in-general-with(готують)
    people-in-general.2:
      say: S люди=people@people-in-general-with(люди) | V марнують=waste | O величезну=huge кількість=amount їжі=food+GENITIVE .
      also: (S (V O) / O (S V) / V S O)
    people-in-general.3:
      say: V не=not варто=should@people-in-general-with(не_варто) | Vb вірити=believe | O кожному=every заголовку=headline+DATIVE@verb-takes-case(вірити,DATIVE) .
      also: (V Vb O)
      not: вірити > вірить / вірять / вірив @verb-form-after(варто,INFINITIVE)
      notes: impersonal-no-subject
    people-in-general.4:
      say: M як=how | P тут=here | T зазвичай=normally | V святкують=celebrate+PLURAL>celebrate+people@people-in-general-with(святкують) | O весілля=wedding ?
      also: M ((P T) (V O) / T V (P O) / P V (T O) / O (P T) V / P O T V) / P M T V O / O M (P T) V
    people-in-general.5:
      say: P у=in прибережних=coastal селах=village | T зазвичай=generally:зазвичай | V їдять=eat+PLURAL>eat+people@people-in-general-with(їдять) | O більше=more риби=fish+GENITIVE .
      also:
        - (P T) (V O) / T (V O) P / O T V P
        - у прибережних селах риби зазвичай їдять більше.
        - у прибережних селах зазвичай більше їдять риби.
        - P V T O / O T P V
      not: їдять > їсть / їсти / їдяться @people-in-general-with(їдять)
    story.1:
      say: O серйозні=serious статті=article Лео=leo про=about економіку=economy | V читають=read+PLURAL | T рідко=rarely .
    story.2:
      say: T одного_дня=one-day | S він=he | V залазить=climb | P на=on дерево=tree , | L2 щоб=so-that | V2 урятувати=rescue | O2 папугу=parrot , | L3 і=and | V3 не=not може=can | V3b спуститися=descend .
      clauses: 3=main
    story.3:
      say: S папуга=parrot | V летить=fly | P додому=to+home , | L2 а=but:а | O2 Лео=leo | V2 рятують=rescue:рятувати | S2 пожежники=firefighter .
      clauses: 2=main
    story.4:
      say: T наступного=next ранку=morning | O його=his фотографію=photo | V надруковано=print+IMPERSONAL | P в=in кожній=every газеті=newspaper .
    story.5:
      say: T через=after:через десять=ten років=year | S я=i | Tb нарешті=finally | C знаменитість=celebrity !
  questions:
    - Про що статті Лео? | Про економіку. | Про диких тварин. | Про відомих людей.
    - Що стається з папугою? | Він летить додому. | Його ловлять пожежники. | Він лишається на дереві.

guessing:
  title: Припущення
  patterns:
    what-may-be:
      name: Що може бути правдою
      shape:
        - можливо , S V
        - S може V
      notes: possibility-with(можливо) verb-form-after(може,INFINITIVE)
      forms:
        - може бути
        - можуть бути
        - можемо не дістатися
    must-or-seems:
      name: Що напевно так або так здається
      shape:
        - S , мабуть , V
        - S здаватися C
      notes: deduction-with(мабуть) seeming-with(здається) complement-case(INSTRUMENTAL)
      forms: ціни помірні → ціни здаються помірними
  sentences:
    what-may-be.1:
      say: S ключі=key | V можуть=may@possibility-with(можуть) | Vb бути=be | P у=in твоєму=your рюкзаку=backpack .
      also: (S V-Vb P)
      not: можуть бути > могти бути @verb-agrees / можуть є / можуть будуть @verb-form-after(можуть,INFINITIVE)
    what-may-be.2:
      say: X можливо=perhaps>may@possibility-with(можливо) , | E у=at вас=you:ви | S легка=mild інфекція=infection .
      also: E , X , S / E S , X / X , S E
      not: можливо > можна / можете / можливий @possibility-with(можливо)
    what-may-be.3:
      say: T сьогодні_ввечері=tonight | V може=may@possibility-with(може) | Vb бути=be>exist | S хуртовина=snowstorm .
      also: (T V-Vb S)
      not: може бути > можна бути @word-for-this-sense(може,можна) / можуть бути / могти бути @verb-agrees
    what-may-be.4:
      say: V не=not їжте=eat+IMPERATIVE | O тих=that грибів=mushroom+GENITIVE , | L2 [ бо=because:бо ] | S2 [ вони=they ] | V2 можуть=may@possibility-with(можуть) | V2b бути=be | C2 отруйними=poisonous+INSTRUMENTAL .
      also: (V O) , L2 S2 V2 V2b C2
    what-may-be.5:
      say: S [ ми=we ] | V можемо=may@possibility-with(можемо) | Vb не=not дістатися=reach | P [ до=to ] гавані=harbor | T до=before:до заходу_сонця=sunset .
      also: S V (Vb P T) / (T S) V Vb P / (P S) V Vb T
    must-or-seems.1:
      say: S [ ви=you:ви ] , | X мабуть=must-deduction@deduction-with(мабуть) , | M дуже=very | V пишаєтеся=proud:пишатися | O [ своєю=your:свій ] донькою=daughter+INSTRUMENTAL@verb-takes-case(пишатися,INSTRUMENTAL) .
      also: (S , X , / X , S) (M-V O) / O S , X , M V / S M V O , X
      not: мабуть > мусите / треба / повинні @deduction-with(мабуть)
    must-or-seems.2:
      say: X здається=seem@seeming-with(здається) , | S пані_Новак=ms-novak | C задоволена=satisfied | M моїми=my успіхами=progress+INSTRUMENTAL .
      also: (S , X , / X , S) (C M) / M S , X , C / S C M , X / X , M S C
    must-or-seems.3:
      say: P у=in цих=this розрахунках=calculation , | X напевно=must-deduction:напевно@deduction-with(напевно) , | V [ є=exist ] | S помилка=mistake .
      also:
        - X , (P V S) / P V , X , S
        - P V S , X / P , X , S V
      not: напевно > треба / мусить / повинна @deduction-with(напевно)
    must-or-seems.4:
      say: S ціни=price | P в=in>at цьому=this готелі=hotel | V здаються=seem@seeming-with(здаватися) | C помірними=reasonable+INSTRUMENTAL .
      also:
        - (S P) (V C) / S V C P
        - S V P C / P C V S
      not: помірними > помірно / помірних / помірним @complement-case(INSTRUMENTAL)
    must-or-seems.5:
      say: S цей=this браслет=bracelet | C дуже=very дешевий=cheap , | L2 тож=so:тож | S2 [ він=it ] , | X2 мабуть=must-deduction@deduction-with(мабуть) , | C2 підроблений=fake .
      clauses: 2=main
      also: S C , L2 , X2 , (S2 C2) / S C , L2 S2 C2 , X2
    story.1:
      say: S Сара=sara | V приходить=come:приходити | P додому=to+home | L2 і=and | V2 знаходить=find:знаходити | P2 на=on столі=table | O2 дивний=strange чорний=black предмет=object .
      clauses: 2=main
    story.2:
      say: S вона=she | V думає=think , | L2 що=that-clause | S2 це=it:це , | X2 можливо=perhaps>may , | C2 камінь=rock | M2 для=for Омарового=omar+POSSESSIVE уроку=lesson про=about вулкани=volcano .
      clauses: 2=O
    story.3:
      say: E йому=it+DATIVE>this , | X мабуть=must-deduction , | S мільйон=million років=year !
    story.4:
      say: S Омар=omar | V здається=seem | C зніяковілим=embarrassed | L2 і=and | M2 тихо=quietly | V2 ставить=put:ставити | P2 зверху=on:зверху | O2 свічку=candle .
      clauses: 2=main
    story.5:
      say: S Сара=sara | V цілує=kiss | O його=he | L2 й=and | M2 мужньо=bravely | V2 з’їдає=eat:з’їдати | O2 шматок=piece свого=her:свій іменинного=birthday:іменинний торта=cake .
      clauses: 2=main
  questions:
    - Що це за предмет, на думку Сари? | Камінь. | Капелюх. | Іграшка.
    - Що це насправді? | Торт. | Лампа. | Хлібина.

obstacles:
  title: Перешкоди
  patterns:
    too-or-enough:
      name: Забагато чи достатньо
      shape:
        - S надто C для M
        - S достатньо C , щоб V
      notes: too-much-with(надто) enough-with(достатньо) verb-form-after(щоб,INFINITIVE)
      forms:
        - вузька → надто вузька, завузька
        - багато → забагато
    against-expectation:
      name: Усупереч очікуванням
      shape:
        - хоча S V , S V
        - S V , хоча S V
      notes: although-with(хоча) linker-first
  sentences:
    too-or-enough.1:
      say: S ця=this вулиця=street | C надто=too@too-much-with(надто) вузька=narrow | M для=for автобуса=bus .
      also: (S C M)
      not: надто вузька > забагато вузька @word-for-this-sense(надто,забагато) / надто вузько / надто вузький @adjective-agrees
    too-or-enough.2:
      say: S ніж=knife | C недостатньо=not+enough@enough-with(достатньо) гострий=sharp , | L2 щоб=so-that | V2 розрізати=cut:розрізати | O2 ананас=pineapple .
      also:
        - (S C) , L2 (V2 O2) / L2 V2 O2 , S C
        - S , L2 V2 O2 , C
      not: щоб розрізати > для розрізати / що розрізати @fixed-pair(достатньо,щоб) / щоб розріже @verb-form-after(щоб,INFINITIVE)
    too-or-enough.3:
      say: E мені=i+DATIVE | V не=not вистачає=suffice>have+enough@enough-with(вистачає) | O терпіння=patience+GENITIVE , | L2 щоб=so-that | V2 грати=play | O2 в=in шахи=chess .
      also:
        - (E (V O) / V E O / O (E V)) , L2 (V2 O2) / L2 V2 O2 , (E (V O) / O E V)
        - (E (V O) / V E O / O (E V)) (V2 O2) / (V2 O2) E (V O) ~L2
    too-or-enough.4:
      say: P в=in океані=ocean | S@new-subject-last забагато=too+much@too-much-with(забагато) пластику=plastic+GENITIVE .
      also:
        - S P
        - пластику в океані забагато.
        - в океані пластику забагато.
      not: пластику > пластик / пластиком / пластики @number-takes-form(забагато,GENITIVE)
    too-or-enough.5:
      say: S ваш=your:ваш син=son | C достатньо=enough@enough-with(достатньо) дорослий=old:дорослий , | L2 щоб=so-that | V2 подорожувати=travel | M2 самостійно=alone:самостійно ?
      also:
        - (S C) , L2 (V2 M2)
        - ваш син дорослий достатньо, щоб подорожувати самостійно?
    against-expectation.1:
      say: L2 хоча=although@although-with(хоча) | S2 стежка=path | V2 була=be+PAST | C2 крута=steep , | S ми=we | V дісталися=reach+PAST | O вершини=top+GENITIVE .
      also: L2 S2 (V2 C2) , (S (V O) / O (S V) / V S O) / (S (V O) / O (S V) / V S O) , L2 S2 (V2 C2) / S , L2 S2 V2 C2 , V O
      not: хоча > попри @word-for-this-sense(хоча,попри) / незважаючи / всупереч @although-with(хоча)
    against-expectation.2:
      say: L2 хоча=although@although-with(хоча) | S2 вона=she | C2 талановита=talented , | E їй=she+DATIVE | V бракує=lack>not+have | O впевненості=confidence+GENITIVE .
      also: L2 S2 C2 , (E (V O) / O E V / V E O) / (E (V O) / O E V) , L2 S2 C2 / E , L2 S2 C2 , V O
      not: хоча > попри @word-for-this-sense(хоча,попри) / незважаючи / щоб @although-with(хоча)
    against-expectation.3:
      say: S [ я=i ] | V люблю=love | O свою=my:свій професію=profession , | L2 хоча=although@although-with(хоча) | S2 вона=it | T2 часто=often | V2 [ буває=be:бувати ] | C2 напружена=stressful .
      also: (S (V O) / O (S V) / V S O) , L2 (S2 (T2 V2) / T2 S2 V2) C2 / L2 (S2 T2) V2 C2 , S V O
    against-expectation.4:
      say: L2 хоча=although@although-with(хоча) | S2 вони=they | T2 часто=often | V2 сваряться=argue , | L проте=however | V поважають=respect-verb | O одне_одного=each-other .
      also:
        - L2 S2 (T2 V2) , L (V O) / S2 , L2 T2 V2 , L (V O) / L2 T2 V2 , L S2 (V O)
        - L2 S2 (T2 V2) , (V O) / S2 (V O) , L2 (T2 V2) / S2 , L2 T2 V2 , (V O) / L2 T2 V2 , S2 (V O) ~L
        - S2 (T2 V2) , L (V O) ~L2
    against-expectation.5:
      say: S він=he | V упізнав=recognize+PAST | O мене=i , | L2 хоча=although@although-with(хоча) | S2 я=i | V2 [ й=EMPHASIS>even ] був=be+PAST>wear | C2 у=in шоломі=helmet .
      also:
        - (S (V O) / O (S V) / V S O) , L2 S2 V2 C2 / L2 S2 V2 C2 , S (V O)
        - S , L2 S2 V2 C2 , (V O)
      not: хоча > попри @word-for-this-sense(хоча,попри) / незважаючи / всупереч @although-with(хоча)
    story.1:
      say: S ресторан=restaurant Тома=tom | C надто=too маленький=small | M для=for вечірки=party на=on день_народження=birthday Ніни=nina .
    story.2:
      say: L2 хоча=although | O2 їжі=food | V2 вистачає=suffice>have+enough | R2 на=for:на всіх=everyone , | S він=he | V має=have | O лише=only дванадцять=twelve стільців=chair .
    story.3:
      say: L2 хоча=although | S2 пан_Сілва=mr-silva | V2 ненавидить=hate | O2 гучну=loud музику=music , | S він=he | M великодушно=generously:великодушно | V пропонує=offer:пропонувати | O свій=his:свій сад=garden .
    story.4:
      say: T опівночі=at+midnight | S студенти=student | C надто=too втомлені=tired , | L2 щоб=so-that | V2 танцювати=dance , | L3 і=and | S3 музика=music | V3 стихає=stop:стихати .
      clauses: 3=main
    story.5:
      say: O@fragment-alone ще=more:ще одну=one пісню=song , | X будь_ласка=please , | M@focus-last і=and трохи=a-little голосніше=loudly+COMPARATIVE !
  questions:
    - Чого Томові не вистачає? | Стільців. | Їжі. | Тарілок.
    - Хто опівночі хоче ще музики? | Пан Сілва. | Ніна. | Студенти.
