people-and-things:
  title: Люди и вещи
  patterns:
    one-who-does:
      name: Описание через то, что кто-то или что-то делает
      shape: … , который V O
      notes: relative-with(который) relative-after-noun relative-word-form
      forms:
        - механик, который
        - женщина, которая
        - окно, которое
        - люди, которые
    thing-acted-on:
      name: Описание через то, что с предметом делают
      shape:
        - … , который S V
        - … , которую S V
      notes: relative-word-first relative-word-form animate-object
      forms:
        - пирог, который я пеку
        - книга, которую я читаю
        - человек, которого я знаю
  sentences:
    one-who-does.1:
      say: S я=i | V знаю=know-person | O механика=mechanic , | S2 который=RELATIVE@relative-with(который) | V2 ремонтирует=repair | O2 старые=old мотоциклы=motorcycle .
      clauses: 2=in-O
      also:
        - (S V) O , S2 (V2 O2)
        - V O , S2 (V2 O2) ~S
        - O , S2 V2 O2 , S V
      not: который > которого / которая / которые @relative-word-form
    one-who-does.2:
      say: S женщина=woman , | S2 которая=RELATIVE+FEMININE@relative-word-form | V2 живёт=live | P2 наверху=upstairs , — | C архитектор=architect .
      clauses: 2=in-S
      also:
        - S , S2 P2 V2 , — C
        - C — S , S2 (V2 P2)
      not: которая > который / которую @relative-word-form / кто @relative-with(который)
    one-who-does.3:
      say: S это=this:это | C [ тот=that ] паром=ferry , | S2 который=RELATIVE@relative-with(который) | V2 идёт=go | P2 на=to:на остров=island ?
      clauses: 2=in-C
      also: S C , S2 P2 V2
    one-who-does.4:
      say: E нам=we | V нужны=need | S волонтёры=volunteer , | S2 которые=RELATIVE+PLURAL@relative-word-form | M2 свободно=fluently | V2 говорят=speak | M2b на=on двух=two языках=language .
      clauses: 2=in-S
      also: E V S , S2 (M2 V2 M2b)
      not: которые > который / которых / которым @relative-word-form
    one-who-does.5:
      say: E у=at:у [ моих=my ] соседей=neighbor | V [ есть=exist:есть>have ] | S щенок=puppy , | S2 который=RELATIVE@relative-with(который) | V2 лает=bark | T2 всю=all:весь ночь=night .
      clauses: 2=in-S
      also: (E V) S , S2 (V2 T2)
    thing-acted-on.1:
      say: S пирог=pie , | O2 который=RELATIVE+ACCUSATIVE@relative-with(который) | V2 испёк=bake:испечь | S2@new-subject-last Том=tom , | C [ очень=very ] вкусный=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , C
      not: который > которого @animate-object / которую / которым @relative-word-form
    thing-acted-on.2:
      say: S [ я=i ] | V не=not могу=can | Vb открыть=open:открыть | O документ=document , | O2 который=RELATIVE+ACCUSATIVE@relative-with(который) | S2 вы=you:вы+POLITE | V2 прислали=send:прислать .
      clauses: 2=in-O
      also:
        - O , O2 S2 V2 , S (V Vb)
        - (S V) Vb O , O2 (S2 V2)
    thing-acted-on.3:
      say: E на=on>wear Саре=sara | S ожерелье=necklace , | O2 которое=RELATIVE+NEUTER@relative-word-form | R2 ей=she | V2 подарил=give:подарить | S2@new-subject-last Омар=omar .
      clauses: 2=in-S
      also: E S , O2 ((R2 V2) S2 / S2 (R2 V2) / R2 S2 V2)
      not: которое > который / которую / которого @relative-word-form
    thing-acted-on.4:
      say: S бухгалтер=accountant , | O2 которого=RELATIVE+ACCUSATIVE@animate-object | S2 мы=we | V2 наняли=hire:нанять , | C очень=very надёжный=reliable .
      clauses: 2=in-S
      also: S , O2 V2 S2 , C
      not: которого > который @animate-object / которому / которых @relative-word-form
    thing-acted-on.5:
      say: P где=where | S@no-verb-be сувениры=souvenir , | O2 которые=RELATIVE+PLURAL@relative-word-form | S2 ты=you | V2 купил=buy:купить ?
      clauses: 2=in-S
      also:
        - P S , O2 V2 S2
        - S , O2 S2 V2 , P
    story.1:
      say: S Мия=mia | V не=not может=can | Vb найти=find:найти | O перчатки=glove , | O2 которые=RELATIVE | S2 она=she | V2 связала=knit:связать | T2 прошлой=last-previous зимой=winter .
      clauses: 2=in-O
    story.2:
      say: S она=she | V спрашивает=ask | O господина_Силву=mr-silva , | Ob@aside-after-phrase соседа=neighbor , | S2 который=RELATIVE | O2 всё=everything | V2 замечает=notice .
      clauses: 2=in-Ob
    story.3:
      say: S я=i | V знаю=know-person | O одну=one воровку=thief:воровка , | S2 которая=RELATIVE | V2 крадёт=steal | O2 мягкие=soft и=and тёплые=warm вещи=thing .
      clauses: 2=in-O
    story.4:
      say: P у=at:у него=he>his в=in подвале=basement | Pb на=on перчатках=glove | V@verb-before-new-subject спят=sleep | S@new-subject-last три=three крошечных=tiny котёнка=kitten .
    story.5:
      say: S Мия=mia | V прощает=forgive | O их=their маму=mother | L2 и=and | V2 приносит=bring | R2 ей=she | X2@particle-before-focus(ещё_и) ещё_и=also:ещё_и | O2 шарф=scarf .
      clauses: 2=main
  questions:
    - Где лежат перчатки? | В подвале. | В саду. | Под кроватью.
    - Что Мия приносит маме котят? | Шарф. | Молоко. | Подушку.

arrangements:
  title: Договорённости
  patterns:
    real-condition:
      name: Что будет при условии
      shape:
        - если S V , S V
        - S V , если S V
      notes: condition-with(если) tense-matches-time
      forms: если он получит визу, он полетит
    exception-or-requirement:
      name: Единственное исключение или условие
      shape:
        - S V , если S не V
        - S V , если только S V
        - S V , лишь бы S V+л
      notes: unless-with(если_не) as-long-as-with(если_только)
  sentences:
    real-condition.1:
      say: L2 если=if@condition-with(если) | T2 завтра=tomorrow | V2 пойдёт=go:пойти+FUTURE>rain-verb | S2 дождь=rain>rain-verb , | S [ мы=we ] | V отменим=cancel:отменить+FUTURE | O пикник=picnic .
      also:
        - L2 (T2 V2 S2) , (S (V O) / O S V)
        - (S (V O) / O S V) , L2 (T2 V2 S2)
        - T2 , L2 V2 S2 , S V O
      not: пойдёт > пошёл @tense-matches-time / пойдут / пойти @verb-agrees
    real-condition.2:
      say: L2 если=if@condition-with(если) | S2 [ вы=you:вы+POLITE ] | V2 зарегистрируетесь=register:зарегистрироваться+FUTURE | T2 сегодня=today , | L@correlative-opens-main(то) [ то=then:то ] | V получите=get:получить+FUTURE | O скидку=discount .
      also:
        - L2 (S2 (V2 T2) / T2 (S2 V2)) , L (V O)
        - L2 (V2 T2) , L S2 (V O)
        - S2 (V O) , L2 (V2 T2)
        - (V O) , L2 S2 (V2 T2)
      not: если > ли @word-for-this-sense(если,ли) / если бы @word-not-needed(бы) / чтобы @condition-with(если)
    real-condition.3:
      say: T сразу=immediately | V позвоните=call:позвонить+IMPERATIVE | R [ мне=i ] , | L2 если=if@condition-with(если) | S2 боль=pain | V2 станет=become:стать+FUTURE | C2 сильнее=heavy-intense+COMPARATIVE>bad .
      also:
        - (T V R) , L2 S2 (V2 C2)
        - L2 S2 (V2 C2) , (T V R)
    real-condition.4:
      say: L2 если=if@condition-with(если) | S2 Лео=leo | V2 получит=get:получить+FUTURE | O2 визу=visa , | S [ он=he ] | V полетит=fly:полететь+FUTURE | P в=to:в Индию=india .
      also:
        - L2 S2 (V2 O2) , S (V P)
        - S2 V P , L2 S (V2 O2)
        - S2 , L2 S V2 O2 , V P
        - L2 S V2 O2 , S2 V P
      not: получит > получит бы @word-not-needed(бы) / будет получить @word-not-needed(будет) / получить @verb-agrees
    real-condition.5:
      say: S я=i | V смогу=can:смочь+FUTURE | Vb вернуть=return:вернуть>get | O деньги=money>refund , | L2 если=if@condition-with(если) | S2 сандалии=sandal | V2 не=not подойдут=fit:подойти+FUTURE ?
      also:
        - (S V) (Vb O) , L2 (S2 V2)
        - L2 (S2 V2) , (S V) (Vb O)
    exception-or-requirement.1:
      say: S [ я=i ] | V не=not буду=FUTURE | R тебе=you | Vb звонить=call , | L2 если=if>unless@unless-with(если_не) [ только=only>unless ] | S2 это=it | C2 не=not срочно=urgent .
      also:
        - (S (V R Vb) / R S (V Vb) / Vb (S R) V) , L2 S2 C2
        - L2 S2 C2 , (S (V R Vb) / Vb (S R) V)
    exception-or-requirement.2:
      say: S [ ты=you ] | V можешь=can>may-allowed | Vb взять=take:взять>borrow | O мой=my фургон=van , | L2 если=if>as-long-as@as-long-as-with(если_только) [ только=only>as-long-as ] | V2 будешь=FUTURE+you | V2b водить=drive | M2 осторожно=carefully .
      also:
        - S V (Vb O) , L2 (V2 (V2b M2) / V2b V2 M2)
        - L2 V2 (V2b M2) , S V (Vb O)
        - V Vb O , L2 S V2 (V2b M2)
        - L2 S V2 (V2b M2) , V Vb O
      not: будешь водить > будешь водил @verb-form-after(будешь,INFINITIVE) / быть водить / будет водить @verb-agrees
    exception-or-requirement.3:
      say: E нам=we | V не=not достанется=get:достаться | S столик=table:столик , | L2 если=if>unless@unless-with(если_не) | E2 [ у=at:у нас=we ] | V2 не=not будет=be+FUTURE>have | S2 брони=reservation+GENITIVE .
      also:
        - (E V S / S E V / E S V) , L2 ((E2 V2) S2 / (E2 S2) V2)
        - L2 ((E2 V2) S2 / (E2 S2) V2) , (E V S / S E V / E S V)
        - нам не достанется столик, если у нас нет брони.
        - если у нас нет брони, нам не достанется столик.
        - если у нас нет брони, столик нам не достанется.
        - столик нам не достанется, если у нас нет брони.
      not: не будет брони > нет будет брони @negation-with(не) / не будет бронь / не будет бронью @negation-case(GENITIVE)
    exception-or-requirement.4:
      say: V@verb-before-new-subject подойдёт=fit:подойти>fine-acceptable | S@new-subject-last любой=any хостел=hostel , | L2 лишь_бы=as-long-as:лишь_бы@as-long-as-with(лишь_бы) | S2 [ он=it:он ] | V2 был=be | C2 чистым=clean .
      also:
        - (V S) , L2 S2 (V2 C2)
        - хостел подойдёт любой, лишь бы он был чистым.
      not: был > будет / есть / быть @verb-form-after(лишь_бы,PAST)
    exception-or-requirement.5:
      say: S оркестр=orchestra | V будет=FUTURE | Vb играть=play-music | P под_открытым_небом=outdoors:под_открытым_небом , | L2 если=if>unless@unless-with(если_не) [ только=only>unless ] | V2@verb-before-new-subject не=not начнётся=start:начаться>exist | S2@new-subject-last буря=storm .
      also:
        - S V (Vb P) , L2 (V2 S2)
        - L2 (V2 S2) , S V (Vb P)
        - S , L2 V2 S2 , V Vb P
      not: не начнётся > нет начнётся / без начнётся @unless-with(если_не) / начнётся не @negation-before-verb
    story.1:
      say: L2 если=if | S2 ты=you | V2 посидишь_с_ребёнком=babysit:посидеть_с_ребёнком | T2 в=in>on субботу=saturday , | S я=i | V приготовлю=cook:приготовить | R тебе=you | O ужин=dinner .
    story.2:
      say: S Нина=nina | V колеблется=hesitate , | L2 потому_что=because | T2 всё_ещё=still | V2 помнит=remember | O2 его=his ужасный=horrible капустный=cabbage:капустный суп=soup .
    story.3:
      say: S мы=we>i с=with>and Сарой=sara | V пропустим=miss-event:пропустить | O джазовый=jazz:джазовый концерт=concert , | L2 если=if>unless | S2 ты=you | V2 не=not поможешь=help:помочь .
    story.4:
      say: S я=i | V приду=come:прийти , | L2 если=if>as-long-as только=only>as-long-as | S2 ты=you | V2 пообещаешь=promise:пообещать | V2b не=not готовить=cook !
    story.5:
      say: T в=in>on субботу=saturday | S Омар=omar | V заказывает=order | O пиццу=pizza , | L2 и=and | S2 его=his дочь=daughter | M2 горячо=warmly:горячо | V2 благодарит=thank | O2 Нину=nina .
      clauses: 2=main
  questions:
    - Куда хотят пойти Омар и Сара? | На концерт. | На свадьбу. | В ресторан.
    - Что должен пообещать Омар? | Не готовить. | Не опаздывать. | Не петь.

what-happened:
  title: Что случилось
  patterns:
    background-and-event:
      name: Что происходило, когда что-то случилось
      shape:
        - S V , когда S V
        - пока S V , S V
      notes: background-and-event(гладил,зазвонил) imperfective-for-ongoing perfective-for-whole
      forms:
        - гладил, играла, спали
        - зазвонил, повредила, проник
    before-after-doing:
      name: Одно действие до или после другого
      shape:
        - перед тем как V , S V
        - после того как S V , S V
      notes: before-with(перед_тем_как) after-with(после_того_как)
      forms:
        - перед тем как подписать
        - прежде чем трогать
        - после того как масло растает
  sentences:
    background-and-event.1:
      say: S я=i | V гладил=iron-verb+IMPERFECTIVE@background-and-event(гладил,зазвонил) | O рубашку=shirt , | L2 когда=when-link | V2@verb-before-new-subject зазвонил=ring-verb:зазвонить+PERFECTIVE | S2@new-subject-last телефон=phone .
      also:
        - S (V O) , L2 (V2 S2)
        - L2 (V2 S2) , S (V O)
        - L2 S (V O) , (V2 S2)
        - (V2 S2) , L2 S V O
      not: гладил > был гладил / был гладить @word-not-needed(был) / поглажу @tense-matches-time
    background-and-event.2:
      say: S Нина=nina | V повредила=hurt-injure+PERFECTIVE | O запястье=wrist , | L2 когда=when-link>while | V2 играла=play+IMPERFECTIVE@background-and-event(играла,повредила) | O2 в=in теннис=tennis .
      also:
        - S (V O) , L2 (V2 O2)
        - L2 S (V2 O2) , V O
        - S , L2 (V2 O2) , (V O)
        - L2 V2 O2 , S V O
      not: играла > сыграет @tense-matches-time / была играла @word-not-needed(была) / играть @verb-agrees
    background-and-event.3:
      say: S мы=we | V переезжали=cross:переезжать+IMPERFECTIVE@background-and-event(переезжали,заглох) | P [ через=across ] мост=bridge , | L2 когда=when-link | V2@verb-before-new-subject заглох=stop:заглохнуть+PERFECTIVE | S2@new-subject-last двигатель=engine .
      also:
        - S (V P) , L2 (V2 S2)
        - L2 (V2 S2) , S (V P)
        - L2 S (V P) , (V2 S2)
        - (V2 S2) , L2 S V P
    background-and-event.4:
      say: L2 пока=while | S2 все=everyone | V2 спали=sleep+IMPERFECTIVE@background-and-event(спали,проник) , | P в=into дом=house | V@verb-before-new-subject проник=enter:проникнуть+PERFECTIVE | S@new-subject-last взломщик=burglar .
      also:
        - L2 S2 V2 , (S (V P) / P (S V))
        - (S (V P) / P (S V)) , L2 S2 V2
        - S , L2 S2 V2 , V P
        - P , L2 S2 V2 , V S
      not: спали > поспали @imperfective-for-ongoing / поспят @tense-matches-time / были спали @word-not-needed(были)
    background-and-event.5:
      say: O что=what | S вы=you:вы+POLITE | V делали=do+IMPERFECTIVE@background-and-event(делали,услышали) , | L2 когда=when-link | V2 услышали=hear:услышать+PERFECTIVE | O2 взрыв=explosion ?
      also:
        - (O-V S / O S V / S O V) , L2 (V2 O2)
        - L2 V2 O2 , (O S) V
        - L2 S V2 O2 , O V
    before-after-doing.1:
      say: V вымой=wash:вымыть+IMPERATIVE | O руки=hand , | L2 прежде_чем=before:прежде_чем@before-with(прежде_чем) | V2 трогать=touch+INFINITIVE | O2 рану=wound .
      also:
        - (V O) , L2 (V2 O2)
        - L2 (V2 O2) , (V O)
      not: прежде_чем > до / перед / раньше @before-with(прежде_чем)
    before-after-doing.2:
      say: L2 после_того_как=after:после_того_как@after-with(после_того_как) | S2 Мия=mia | V2 разобрала=unpack:разобрать | O2 чемодан=suitcase , | S она=she>mia | M немного=a-little>short | V вздремнула=nap:вздремнуть .
      also:
        - L2 S2 (V2 O2) , S (M V)
        - S2 (M V) , L2 S V2 O2
        - L2 S V2 O2 , S2 (M V)
        - Мия немного вздремнула, после того как разобрала чемодан.
        - Мия, после того как разобрала чемодан, немного вздремнула.
        - после того как разобрала чемодан, Мия немного вздремнула.
      not: после_того_как > после / потом / позже @after-with(после_того_как)
    before-after-doing.3:
      say: S я=i | T всегда=always | V проверяю=check | O прогноз=forecast , | L2 перед_тем_как=before:перед_тем_как@before-with(перед_тем_как) | V2 идти=go+INFINITIVE | P2 на=to:на рыбалку=fish-verb:рыбалка .
      also:
        - ((S T) V O / S (T O) V / O S T V) , L2 (V2 P2)
        - L2 (V2 P2) , (S T (V O) / S O T V)
        - S , L2 V2 P2 , T V O
        - S T , L2 V2 P2 , V O
        - T V O , L2 V2 P2 / L2 V2 P2 , T V O ~S
    before-after-doing.4:
      say: L2 после_того_как=after:после_того_как@after-with(после_того_как) | S2 масло=butter | V2 растает=melt:растаять+FUTURE , | V добавь=add:добавить+IMPERATIVE | O остальные=other:остальной ингредиенты=ingredient .
      also:
        - L2 (S2 V2) , (V O)
        - (V O) , L2 (S2 V2)
    before-after-doing.5:
      say: S они=they | V обсудили=discuss:обсудить | O соглашение=agreement , | L2 перед_тем_как=before:перед_тем_как@before-with(перед_тем_как) | O2 его=it:оно | V2 подписать=sign:подписать+INFINITIVE .
      also:
        - S (V O) , L2 (O2 V2)
        - L2 (O2 V2) , S V O
        - L2 V2 O , S (V O2)
        - S , L2 V2 O , (V O2)
        - S , L2 (O2 V2) , V O
        - S (V O) , L2 V2 / L2 V2 , S V O / S , L2 V2 , V O ~O2
      not: подписать > подписав / подписание / подписывая @verb-form-after(перед_тем_как,INFINITIVE)
    story.1:
      say: S Лео=leo | V ждал=wait | P в=at аэропорту=airport | M вместе=together с=with Мией=mia , | L2 когда=when-link | V2 обнаружил=notice:обнаружить | O2 проблему=problem .
    story.2:
      say: L2 перед_тем_как=before:перед_тем_как | V2 выйти=leave:выйти | P2 из=from дома=home , | S я=i | V положил=put:положить | O паспорт=passport | P в=in надёжное=reliable>safe место=place , | L3 но=but | P3 куда=where-to>where ?
      clauses: 3=main
    story.3:
      say: V2 обыскав=search-through:обыскать+CONVERB+after | O2 весь=all:весь его=his багаж=luggage , | S Мия=mia | V вздохнула=sigh:вздохнуть | L3 и=and | V3 села=sit-down:сесть .
      clauses: 3=main
    story.4:
      say: S Лео=leo | V вызывал=call:вызывать | O такси=taxi , | L2 когда=when-link | S2 она=she | M2 вдруг=suddenly | V2 хихикнула=giggle:хихикнуть .
    story.5:
      say: L а=and:а | O что=what | S ты=you | V держишь=hold | P в=in другой=other руке=hand ?
  questions:
    - Где был паспорт? | У Лео в руке. | У Лео в багаже. | У Лео дома.
    - Что делал Лео, когда Мия хихикнула? | Вызывал такси. | Покупал билет. | Открывал чемодан.

goals:
  title: Цели
  patterns:
    own-purpose:
      name: Зачем вы что-то делаете
      shape: S V , чтобы V O
      notes: purpose-with(чтобы) shared-subject form-needed(INFINITIVE)
    purpose-for-others:
      name: Действие ради кого-то другого
      shape: S V , чтобы S V+л
      notes: purpose-for-other-with(чтобы) form-needed(PAST)
      forms:
        - я могу → чтобы я мог
        - вы не упадёте → чтобы вы не упали
  sentences:
    own-purpose.1:
      say: S Том=tom | V копит=save-money | O [ деньги=money ] , | L2 чтобы=so-that@purpose-with(чтобы) | V2 открыть=open:открыть+INFINITIVE | O2 ресторан=restaurant .
      also:
        - (S (V O) / O S V) , L2 (V2 O2)
        - L2 (V2 O2) , S (V O)
        - S , L2 V2 O2 , V O
      not: чтобы открыть > для открыть / что открыть @purpose-with(чтобы) / чтобы откроет @form-needed(INFINITIVE)
    own-purpose.2:
      say: S [ я=i ] | V занимаюсь=do:заниматься | O йогой=yoga+INSTRUMENTAL , | L2 чтобы=so-that@purpose-with(чтобы) | V2 снизить=reduce:снизить+INFINITIVE | O2 стресс=stress .
      also:
        - (S (V O) / O S V) , L2 (V2 O2)
        - L2 (V2 O2) , S (V O)
        - S , L2 V2 O2 , V O
      not: снизить > снижаю / снижение / снизит @form-needed(INFINITIVE)
    own-purpose.3:
      say: S Нина=nina | M усердно=hard-adv | V учится=study:учиться , | L2 чтобы=so-that@purpose-with(чтобы) | V2 получить=get:получить+INFINITIVE | O2 стипендию=scholarship .
      also:
        - S (V M) , L2 (V2 O2)
        - L2 (V2 O2) , S (V M)
        - S , L2 V2 O2 , (V M)
      not: чтобы получить > для получить / за получить @purpose-with(чтобы) / чтобы получит @form-needed(INFINITIVE)
    own-purpose.4:
      say: S мы=we | V поднялись=climb:подняться | P на=on холм=hill , | L2 чтобы=so-that@purpose-with(чтобы) | V2 посмотреть=watch:посмотреть+INFINITIVE | O2 [ на=at:на ] восход=sunrise .
      also:
        - (S (V P) / P S V) , L2 (V2 O2)
        - L2 (V2 O2) , S (V P)
        - S , L2 V2 O2 , V P
        - мы поднялись на холм посмотреть на восход.
    own-purpose.5:
      say: V нажмите=press:нажать+IMPERATIVE | O зелёную=green кнопку=button , | L2 чтобы=so-that@purpose-with(чтобы) | V2 подтвердить=confirm:подтвердить+INFINITIVE | O2 оплату=payment .
      also:
        - (V O) , L2 (V2 O2)
        - L2 (V2 O2) , (V O)
    purpose-for-others.1:
      say: V говорите=speak+IMPERATIVE | M медленно=slowly , | L2 чтобы=so-that@purpose-for-other-with(чтобы) | S2 я=i | V2 мог=can+PAST | O2 всё=everything | V2b перевести=translate:перевести .
      also:
        - (V M) , L2 S2 (V2 (O2 V2b) / O2 V2 V2b)
        - L2 S2 (V2 (O2 V2b) / O2 V2 V2b) , V M
      not: мог > могу / мочь / смогу @form-needed(PAST)
    purpose-for-others.2:
      say: S Омар=omar | V задёрнул=close:задёрнуть | O шторы=curtain , | L2 чтобы=so-that@purpose-for-other-with(чтобы) | S2 Сара=sara | V2 могла=can+PAST | V2b поспать=sleep:поспать .
      also:
        - (S (V O) / O S V) , L2 S2 (V2 V2b)
        - L2 S2 (V2 V2b) , S (V O)
        - S , L2 S2 V2 V2b , V O
    purpose-for-others.3:
      say: S [ я=i ] | V подержу=hold:подержать+FUTURE | O стремянку=ladder , | L2 чтобы=so-that@purpose-for-other-with(чтобы) | S2 вы=you:вы+POLITE | V2 не=not упали=fall:упасть+PAST .
      also:
        - (S (V O) / O S V) , L2 S2 V2
        - L2 S2 V2 , S (V O)
      not: упали > упадёте / упасть / падаете @form-needed(PAST)
    purpose-for-others.4:
      say: S мы=we | V говорим=speak>whisper | M шёпотом=whisper:шёпотом , | L2 чтобы=so-that@purpose-for-other-with(чтобы) | S2 дети=child | O2 [ нас=we ] | V2 не=not услышали=hear:услышать+PAST .
      also:
        - S (V M) , L2 (S2 (O2 V2) / O2 (S2 V2))
        - L2 (S2 (O2 V2) / O2 (S2 V2)) , S (V M)
      not: услышали > услышат / услышать / слышат @form-needed(PAST)
    purpose-for-others.5:
      say: S она=she | V нарисовала=draw:нарисовать | O схему=diagram , | L2 чтобы=so-that@purpose-for-other-with(чтобы) | E2 всем=everyone+DATIVE | V2 было=be+PAST>can | C2 понятно=clear:понятный>understand .
      also:
        - S (V O) , L2 (E2 (V2 C2) / V2 (E2 C2) / C2 V2 E2)
        - L2 (E2 (V2 C2) / V2 (E2 C2) / C2 V2 E2) , S (V O)
    story.1:
      say: S Том=tom | V продаёт=sell | O свой=his:свой фургон=van , | L2 чтобы=so-that | V2 купить=buy:купить | O2 оборудование=equipment для=for нового=new ресторана=restaurant .
    story.2:
      say: T в=in>on первый=first же=EMPHASIS вечер=evening | P в=in районе=neighborhood | V@verb-before-new-subject нет=not:нет+exist>none+exist | S@new-subject-last электричества=electricity .
    story.3:
      say: S господин_Силва=mr-silva | V приносит=bring | O свечи=candle , | L2 чтобы=so-that | S2 Том=tom | V2 мог=can | V2b готовить=cook .
    story.4:
      say: S единственное=only-adj освещённое=bright:освещённый окно=window на=on улице=street | T вскоре=soon:вскоре | V привлекает=attract | O толпу=crowd любопытных=curious .
    story.5:
      say: T на=on следующий=next вечер=evening | S Том=tom | V выключает=turn-off | O свет=light-lamp | M@focus-last сам=self:сам .
  questions:
    - Что продаёт Том? | Свой фургон. | Свою плиту. | Свою квартиру.
    - Что привлекает людей в ресторан? | Свет в окне. | Запах еды. | Низкие цены.

passing-it-on:
  title: Чужие слова
  patterns:
    reporting-statements:
      name: Как передать чужие слова
      shape: S сказал , что S V
      notes: that-clause-with(что) reported-tense-stays
      forms: «Рейс задержится». → Объявили, что рейс задержится.
    question-inside:
      name: Вопрос внутри предложения
      shape:
        - S V , где S V
        - S V , V ли S
      notes: indirect-question-with(ли) question-particle-after-focus(ли)
      forms: Посылка пришла? → …, пришла ли посылка
  sentences:
    reporting-statements.1:
      say: S Сара=sara | V сказала=say , | L2 что=that-clause@that-clause-with(что) | S2 [ она=she ] | M2 ужасно=terribly>exhausted | V2 устала=tired:устать>exhausted .
      clauses: 2=O
      also: S V , L2 (S2 (M2 V2) / V2 S2 M2)
      not: что > который / чем / тот @that-clause-with(что)
    reporting-statements.2:
      say: S хозяин=landlord:хозяин | V сказал=tell:сказать | R мне=i , | L2 что=that-clause | S2 электричество=electricity | V2 входит=enter>include@reported-tense-stays | P2 в=into арендную_плату=rent-noun .
      clauses: 2=O
      also: (S (V R) / R (S V)) , L2 (S2 (V2 P2) / P2 (S2 V2))
      not: входит > входить / входят / входя @verb-agrees
    reporting-statements.3:
      say: S Нина=nina | V говорит=say:говорить , | L2 [ что=that-clause@that-clause-with(что) ] | E2 у=at:у неё=she | S2 аллергия=allergic:аллергия | O2 на=on>to арахис=peanut .
      clauses: 2=O
      also: S V , L2 (E2 O2) S2
      not: что > чтобы @word-for-this-sense(что,чтобы) / которая / чем @that-clause-with(что)
    reporting-statements.4:
      say: S ты=you [ же=EMPHASIS ] | V сказал=tell:сказать | R [ мне=i ] , | L2 [ что=that-clause ] | S2 соус=sauce | C2 не=not острый=spicy@reported-tense-stays !
      clauses: 2=O
      also: S R V , L2 S2 C2
    reporting-statements.5:
      say: S авиакомпания=airline | V объявила=announce:объявить , | L2 что=that-clause | S2 рейс=flight | V2 задержится=late:задержаться+FUTURE@reported-tense-stays .
      clauses: 2=O
      also: S V , L2 V2 S2
      not: задержится > задержится бы @word-not-needed(бы) / задержаться @verb-agrees / будет задержаться @word-not-needed(будет)
    question-inside.1:
      say: S [ вы=you:вы+POLITE ] | V [ не=SOFTENER ] знаете=know , | P2 где=where@indirect-question-with(где) | S2@no-verb-be ближайшая=near-adj+SUPERLATIVE аптека=pharmacy ?
      clauses: 2=O
      also: P2 S2 , S V
    question-inside.2:
      say: S Мия=mia | V спросила=ask:спросить , | C2 бесплатная=free-of-charge | X2 ли=whether@indirect-question-with(ли) | S2 доставка=delivery .
      clauses: 2=O
      also: C2 X2 S2 , V S
      not: бесплатная ли > если бесплатная @word-for-this-sense(ли,если) / ли бесплатная @particle-second(ли) / или бесплатная @word-for-this-sense(ли,или)
    question-inside.3:
      say: S [ я=i ] | V не=not помню=remember , | M2 сколько=how-much@indirect-question-with(сколько) | V2 стоит=cost | S2 страховка=insurance .
      clauses: 2=O
      also:
        - (S V) , M2 (V2 S2)
        - M2 (V2 S2) , S V
      not: сколько > что сколько @word-not-needed(что) / сколько ли @word-not-needed(ли) / как @word-for-this-sense(сколько,как)
    question-inside.4:
      say: S профессор=professor | V объяснила=explain:объяснить , | M2 почему=why@indirect-question-with(почему) | S2 эксперимент=experiment | V2 не=not>fail удался=succeed:удаться>fail .
      clauses: 2=O
      also:
        - S V , M2 V2 S2
        - M2 (S2 V2) , (S V)
    question-inside.5:
      say: S вы=you:вы+POLITE | V [ не=SOFTENER ] могли=can бы=CONDITIONAL | Vb проверить=check:проверить , | V2@emphasis-first пришла=arrive:прийти | X2 ли=whether@indirect-question-with(ли) | S2 [ моя=my ] посылка=package ?
      clauses: 2=O
      also:
        - V S Vb , V2 X2 S2
        - вы бы не могли проверить, пришла ли моя посылка?
        - V Vb , V2 X2 S2 ~S
      not: пришла ли > если пришла @word-for-this-sense(ли,если) / ли пришла @particle-second(ли) / пришла или @word-for-this-sense(ли,или)
    story.1:
      say: S Лео=leo | V говорит=tell:говорить | R Тому=tom , | L2 что=that-clause | T2 сегодня_вечером=tonight | V2 придёт=come:прийти | S2@new-subject-last знаменитый=famous ресторанный=restaurant:ресторанный>food критик=critic .
      clauses: 2=O
    story.2:
      say: S Том=tom | V не=not знает=know , | C2 кто=who | S2 этот=this критик=critic , | L3 поэтому=so | S3 каждый=every гость=guest | V3 получает=get | O3 бесплатный=free-of-charge десерт=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T в=at полночь=midnight | S Лео=leo | V звонит=call | L2 и=and | V2 спрашивает=ask , | M3@emphasis-first хорошо=well | X3 ли=whether | V3 прошёл=go:пройти | S3 вечер=evening .
      clauses: 2=main 3=O2
    story.4:
      say: S все=everyone | V были=be | C в_восторге=delighted , | L2 но=but | S2 кто=who>which из=from гостей=guest | V2 был=be | C2 критиком=critic ?
      clauses: 2=main
    story.5:
      say: "X извини=sorry:извини , | S я=i | V перепутал=confuse-mix-up:перепутать | O даты=date : | S2 критик=critic | V2 придёт=come:прийти | T2 завтра=tomorrow ."
      clauses: 2=main
  questions:
    - Что Том дарит каждому гостю? | Десерт. | Кофе. | Скидку.
    - Почему Лео извиняется? | Он перепутал день. | Он забыл заплатить. | Он разбудил Тома.

at-work:
  title: На работе
  patterns:
    asking-someone-to:
      name: Просьбы и поручения
      shape:
        - S попросил O V
        - S велел R V
        - S хочет , чтобы S V+л
      notes: verb-takes-case(попросить,ACCUSATIVE) verb-takes-case(велеть,DATIVE) ask-someone-with(чтобы)
    how-long-since:
      name: Как долго и с каких пор
      shape:
        - S V уже T
        - S V с T
      notes: present-for-continuing since-with(с) time-case(ACCUSATIVE)
      forms:
        - уже год, уже три года, уже шесть лет
        - вторник → со вторника
  sentences:
    asking-someone-to.1:
      say: S госпожа_Новак=ms-novak | V попросила=ask-request:попросить | O Мию=mia+ACCUSATIVE@verb-takes-case(попросить,ACCUSATIVE) | Vb подготовить=prepare:подготовить+INFINITIVE | Ob презентацию=presentation .
      also:
        - S (V O) (Vb Ob)
        - (Vb Ob) S V O
        - O S V Vb Ob
      not: Мию подготовить > Мии подготовить @verb-takes-case(попросить,ACCUSATIVE) / Мию подготовила / Мию подготовит @verb-form-after(попросить,INFINITIVE)
    asking-someone-to.2:
      say: S [ моя=my ] начальница=boss:начальница | V велела=tell-instruct | R мне=i+DATIVE@verb-takes-case(велеть,DATIVE) | Vb обновить=update:обновить+INFINITIVE | O сайт=website .
      also:
        - (S (V R) / R (S V)) (Vb O)
        - (Vb O) R (V S)
    asking-someone-to.3:
      say: S [ вы=you:вы+POLITE ] | V хотите=want , | L2 чтобы=so-that@ask-someone-with(чтобы) | S2 я=i | V2 присутствовала=attend:присутствовать+PAST | P2 на=at:на совещании=meeting ?
      clauses: 2=O
      also: (S V) , L2 (S2 (V2 P2) / P2 (S2 V2))
      not: чтобы я присутствовала > меня присутствовать @ask-someone-with(чтобы) / чтобы я присутствовать / чтобы я присутствую @form-needed(PAST)
    asking-someone-to.4:
      say: S Омар=omar | V велел=tell-instruct | R [ своим=his:свой ] ученикам=student:ученик+DATIVE@verb-takes-case(велеть,DATIVE) | Vb не=not перебивать=interrupt+INFINITIVE | O [ его=he ] .
      also:
        - S (V R) (Vb O)
        - R S V (Vb O)
      not: перебивать > перебивают / перебивали / перебивая @verb-form-after(велеть,INFINITIVE)
    asking-someone-to.5:
      say: X пожалуйста=please , | V попросите=ask-request:попросить+IMPERATIVE | O их=they@verb-takes-case(попросить,ACCUSATIVE) | Vb доставить=deliver:доставить+INFINITIVE | Ob товар=goods | T в=in>on понедельник=monday .
      also:
        - (X , V O / V , X , O / V O , X ,) (Vb Ob T)
        - V O (Vb Ob T) , X
    how-long-since.1:
      say: S Сара=sara | V работает=work@present-for-continuing | P в=at этой=this клинике=clinic | X@particle-before-focus(уже) [ уже=already ] | T шесть=six лет=year+for-duration .
      also:
        - S (V P X-T) / P S (V X-T) / X-T S (V P) / (P X-T) (S V)
        - S X V (P T)
      not: шесть лет > для шесть лет @word-not-needed(для) / за шесть лет @word-not-needed(за) / шесть годов @form-of-word(год,лет)
    how-long-since.2:
      say: T как=how>how-long давно=long-ago>how-long | S вы=you:вы+POLITE | V работаете=work>be@present-for-continuing | C журналистом=journalist+INSTRUMENTAL ?
      also:
        - (T S) (V C)
        - C (T S) V
        - давно вы работаете журналистом?
        - вы давно работаете журналистом?
    how-long-since.3:
      say: S мы=we | V ждём=wait@present-for-continuing | O вашего=your:ваш решения=decision | T со=since@since-with(с) вторника=tuesday+GENITIVE .
      also:
        - S (V O T) / O S (V T) / T S (V O)
        - (V-O T) ~S
      not: со вторника > со вторник @preposition-takes-case(с,GENITIVE) / из вторника / за вторника @since-with(с)
    how-long-since.4:
      say: S он=he | C без=without>unemployed работы=job>unemployed | L2 с_тех_пор=since:с_тех_пор@since-with(с_тех_пор_как) , как=as>since | V2@verb-before-new-subject закрылся=close:закрыться | S2@new-subject-last завод=factory .
      also:
        - (S C) L2 (V2 S2)
        - L2 (V2 S2) , S C
    how-long-since.5:
      say: S я=i | V анализирую=analyze@present-for-continuing | O эти=this результаты=result | X@particle-before-focus(уже) [ уже=already ] | T три=three часа=hour+for-duration .
      also:
        - S (V O X-T) / O S (V X-T) / X-T S (V O)
        - (V-O X-T) ~S
        - S X V (O T)
      not: анализирую > проанализировала / проанализирую @present-for-continuing / была анализировать @word-not-needed(была)
    story.1:
      say: S госпожа_Новак=ms-novak | V просит=ask-request | O Мию=mia | Vb разработать=design-verb:разработать | Ob логотип=logo для=for пекарни=bakery .
    story.2:
      say: S я=i | V рисую=draw | T с=since понедельника=monday , | L2 и=and | S2 все=all>every идеи=idea | V2 никуда_не_годятся=useless:никуда_не_годиться !
      clauses: 2=main
    story.3:
      say: S госпожа_Новак=ms-novak | V отвергает=reject | O десять=ten рисунков=drawing , | L2 но=but | V2 не_сводит_глаз=stare:не_сводить_глаз | O2 с=from:с>at простого=plain коричневого=brown круга=circle .
      clauses: 2=main
    story.4:
      say: S я=i | V хочу=want , | L2 чтобы=so-that | S2 вы=you:вы | V2 отправили=send:отправить | R2 пекарю=baker | O2 это=this великолепное=magnificent печенье=cookie .
      clauses: 2=O
    story.5:
      say: S Мия=mia | V кивает=nod | L2 и=and | M2 втайне=secretly:втайне | V2 благодарит=thank | O2 кофейную=coffee:кофейный чашку=cup , | S3 которая=RELATIVE | V3 оставила=leave-behind:оставить | O3 этот=this след=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Кому нужен логотип? | Пекарю. | Врачу. | Парикмахеру.
    - Откуда взялся коричневый круг? | От кофейной чашки. | От сломанной ручки. | От шоколадного печенья.

then-and-now:
  title: Раньше и теперь
  patterns:
    past-habits:
      name: Прошлые привычки
      shape: раньше S V+л
      notes: past-habit-with(раньше) imperfective-for-ongoing
      forms: играть → раньше я играл, раньше я играла
    start-stop-become:
      name: Начать, перестать, стать
      shape:
        - S начал V
        - S перестал V
        - S стал C
      notes: start-stop-with(начать) verb-form-after(начать,IMPERFECTIVE) complement-case(INSTRUMENTAL)
      forms:
        - врач → стать врачом
        - сухой → стать сухим
  sentences:
    past-habits.1:
      say: T [ раньше=formerly@past-habit-with(раньше) ] | S я=i | Tb каждый=every день=day | V играла=play-music+IMPERFECTIVE | O на=on флейте=flute .
      also:
        - (T S) (Tb V O)
        - S V (O Tb)
        - O (S T) V Tb
        - T Tb S V O
        - S V T (O Tb)
        - Tb S T V O
      not: играла > сыграла @imperfective-for-ongoing / была играть @word-not-needed(была) / играть @verb-agrees
    past-habits.2:
      say: T [ раньше=formerly@past-habit-with(раньше) ] | S господин_Силва=mr-silva | V проектировал=design-verb+IMPERFECTIVE | O двигатели=engine для=for кораблей=ship .
      also: S (V O T) / O S (V T) / T S (V O) / (O T) V S
    past-habits.3:
      say: T раньше=formerly@past-habit-with(раньше) | S мы=we | V плавали=swim+IMPERFECTIVE | P около=near водопада=waterfall .
      also: S (V P T) / P S (V T) / T S (V P)
      not: плавали > поплаваем / плаваем @tense-matches-time / были плавали @word-not-needed(были)
    past-habits.4:
      say: S вы=you:вы+POLITE | T раньше=formerly@past-habit-with(раньше) | V коллекционировали=collect+IMPERFECTIVE | O открытки=postcard ?
      also:
        - S (V O T) / O S (V T) / T S (V O)
        - V S (T O)
    past-habits.5:
      say: T раньше=formerly@past-habit-with(раньше) | S [ мои=my ] родители=parent | V не=not запирали=lock+IMPERFECTIVE | O дверь=door .
      also: S (V O T) / O S (V T) / T S (V O) / (O T) S V
      not: запирали > запрут / запирают @tense-matches-time / были запирали @word-not-needed(были)
    start-stop-become.1:
      say: S Мия=mia | V начала=start:начать@start-stop-with(начать) | Vb ходить=go:ходить+IMPERFECTIVE | P в=to:в спортзал=gym .
      also:
        - S ((V-Vb P) / V-P-Vb) / P (S V-Vb)
        - S (Vb P) V
      not: ходить > пойти @verb-form-after(начать,IMPERFECTIVE) / ходит / ходила @verb-form-after(начать,INFINITIVE)
    start-stop-become.2:
      say: S ваша=your:ваш дочь=daughter | V перестала=stop-doing:перестать@start-stop-with(перестать) | Vb кашлять=cough | T по=at:по ночам=night ?
      also:
        - S (V T) Vb / T S (V Vb)
        - V S (Vb T)
        - S (Vb T) V
    start-stop-become.3:
      say: T после=after окончания_университета=graduation | S Нина=nina | V хочет=want | Vb стать=become:стать@become-with(стать) | C исследователем=researcher+INSTRUMENTAL .
      also: S V (Vb C T / T Vb C / Vb T C) / (S T) V (Vb C) / T S C V Vb / C S V Vb T
      not: исследователем > исследователь / исследователя / исследователю @complement-case(INSTRUMENTAL)
    start-stop-become.4:
      say: S я=i | V перестал=stop-doing:перестать@start-stop-with(перестать) | Vb бриться=shave , | L2 потому_что=because | V2 хотел=want | V2b [ отрастить=grow:отрастить>want ] | O2 бороду=beard .
      also: (S (V Vb) / Vb S V) , L2 (V2 (V2b O2) / O2 V2 V2b)
      not: бриться > побриться @verb-form-after(перестать,IMPERFECTIVE) / бреюсь / брился @verb-form-after(перестать,INFINITIVE)
    start-stop-become.5:
      say: S климат=climate | P в=in этом=this регионе=region | V становится=become@become-with(становиться) | C суше=dry+COMPARATIVE .
      also: (S P) (V C) / S V (C P) / P V C S
    story.1:
      say: T раньше=formerly | S господин_Силва=mr-silva | V танцевал=dance | M с=with женой=wife | P у=next-to:у фонтана=fountain .
    story.2:
      say: L2 после_того_как=after:после_того_как | S2 она=she | V2 умерла=die:умереть , | S он=he | V перестал=stop-doing:перестать | P туда=there:туда | Vb ходить=go:ходить , | L3 и=and | E3 ему=he | V3 стало=become:стать | C3 одиноко=lonely .
      clauses: 3=main
    story.3:
      say: T однажды=one-day в=in воскресенье=sunday | S Омар=omar | V приводит=take-somewhere:приводить | O его=he | P туда=there:туда | L2 и=and | V2 начинает=start | V2b играть=play-music | O2 её=her любимую=favorite песню=song .
      clauses: 2=main
    story.4:
      say: S маленькая=small дочь=daughter Омара=omar | V хватает=grab | O господина_Силву=mr-silva | M за=by:за руки=hand , | L2 и=and | S2 они=they | V2 танцуют=dance .
      clauses: 2=main
    story.5:
      say: S моя=my жена=wife | X тоже=also | V наступала=step-verb | R мне=i>my | P на=on ноги=foot !
  questions:
    - Где раньше танцевали господин Силва и его жена? | У фонтана. | На мосту. | В своём саду.
    - Кто танцует с господином Силвой теперь? | Дочь Омара. | Жена Омара. | Мама Омара.

the-news:
  title: Новости
  patterns:
    what-was-done:
      name: Что с чем-то сделали
      shape:
        - S был V+н
        - O V+ли
      notes: passive-with(был) verb-agrees-gender passive-with(предупредили)
      forms:
        - повредить → повреждён, повреждена, повреждены
        - мы были предупреждены = нас предупредили
    people-in-general:
      name: Что обычно делают люди
      shape:
        - P V+ют O
        - не стоит V
      notes: people-in-general-with(готовят) present-for-habit
      forms:
        - они готовят → в Индии готовят
        - они едят → здесь едят
  sentences:
    what-was-done.1:
      say: S старый=old мост=bridge | V был=be+PAST@passive-with(был) | Vb повреждён=damage-verb:повредить+PASSIVE | M бурей=storm+by+INSTRUMENTAL .
      also: S ((V-Vb M) / V-M-Vb) / M (S V-Vb)
      not: повреждён бурей > повредил бурей @form-needed(PASSIVE) / повреждена бурей @verb-agrees-gender / повреждён бурю @form-needed(INSTRUMENTAL)
    what-was-done.2:
      say: T вчера=yesterday | P на=at:на границе=border | V арестовали=arrest:арестовать+IMPERSONAL@passive-with(арестовали) | O двух=two мужчин=man .
      also: (T P) (V O) / (T O) (V P) / O V (T P) / O P (T V) / T V (O P) / P (V O) T / P (V T O / O T V)
    what-was-done.3:
      say: S библиотека=library | V будет=be+FUTURE@passive-with(будет) | Vb восстановлена=rebuild:восстановить+PASSIVE | T в=in следующем=next году=year .
      also: S ((V-Vb T) / V-T-Vb) / T (S V-Vb)
      not: восстановлена > восстановлен @verb-agrees-gender / восстановить / восстановила @form-needed(PASSIVE)
    what-was-done.4:
      say: P в=in пещере=cave | V [ был=be+PAST ] обнаружен=discover:обнаружить+PASSIVE@passive-with(обнаружен) | S@new-subject-last редкий=rare паук=spider .
      also: P S V / S (V P) / V (S P)
      not: обнаружен > обнаружена / обнаружено @verb-agrees-gender / обнаружить @form-needed(PASSIVE)
    what-was-done.5:
      say: O нас=we+ACCUSATIVE | V не=not предупредили=warn:предупредить+IMPERSONAL@passive-with(предупредили) | Ob о=about рисках=risk .
      also: (O Ob) V / V O Ob
    people-in-general.1:
      say: P в=in Индии=india | V готовят=cook+IMPERSONAL@people-in-general-with(готовят) | M со=with множеством=many:множество разных=different специй=spice .
      also: V (P M) / M (V P) / P M V
      not: готовят > готовит / готовить / готовил @people-in-general-with(готовят)
    people-in-general.2:
      say: S люди=people@people-in-general-with(люди) | V выбрасывают=waste:выбрасывать | O огромное=huge количество=amount еды=food+of .
      also: S (V O) / O (S V)
    people-in-general.3:
      say: V не=not стоит=should:стоит+one-general@people-in-general-with(не_стоит) | Vb верить=believe | O каждому=every заголовку=headline+DATIVE .
      also:
        - V O Vb / O (V Vb) / Vb O V
        - не каждому заголовку стоит верить.
      not: не стоит верить > один не стоит верить @word-not-needed(один) / не стоят верить @word-never-changes(стоит) / не стоит верит @verb-form-after(стоит,INFINITIVE)
    people-in-general.4:
      say: M как=how | P здесь=here | T обычно=normally | V празднуют=celebrate+IMPERSONAL@people-in-general-with(празднуют) | O свадьбу=wedding ?
      also:
        - M ((P T) (V O) / T V (P O) / P V (T O) / P O T V / O (P T) V)
        - P M T V O
        - O P M T V
        - P T M V O
    people-in-general.5:
      say: P в=in прибрежных=coastal деревнях=village | T обычно=usually>generally | V едят=eat+IMPERSONAL@people-in-general-with(едят) | O больше=more рыбы=fish .
      also:
        - (P T) (V O)
        - O T V P
        - T V O P
        - в прибрежных деревнях обычно больше едят рыбы.
        - в прибрежных деревнях рыбы обычно едят больше.
        - в прибрежных деревнях обычно едят рыбы больше.
      not: едят > ест / ем / есть @people-in-general-with(едят)
    story.1:
      say: O@topic-first серьёзные=serious статьи=article Лео=leo об=about экономике=economy | V читают=read+IMPERSONAL | T@focus-last редко=rarely .
    story.2:
      say: T однажды=one-day | S он=he | V взбирается=climb | P на=on дерево=tree , | L2 чтобы=so-that | V2 спасти=rescue:спасти | O2 попугая=parrot , | L3 и=and | V3 не=not может=can | V3b спуститься=descend:спуститься .
      clauses: 3=main
    story.3:
      say: S попугай=parrot | V улетает=fly:улетать | P домой=home:домой , | L2 а=but:а | O2 Лео=leo | V2 спасают=rescue | S2@new-subject-last пожарные=firefighter .
      clauses: 2=main
    story.4:
      say: T на=on следующее=next утро=morning | O его=his фотографию=photo | V печатают=print+IMPERSONAL | P во=in всех=all>every газетах=newspaper .
    story.5:
      say: T спустя=after:спустя десять=ten лет=year | S я=i | Tb наконец=finally | C знаменитость=celebrity !
  questions:
    - О чём статьи Лео? | Об экономике. | О диких животных. | О знаменитостях.
    - Что происходит с попугаем? | Он улетает домой. | Его ловят пожарные. | Он остаётся на дереве.

guessing:
  title: Догадки
  patterns:
    what-may-be:
      name: Что может быть правдой
      shape:
        - возможно , S V
        - S может V
      notes: possibility-with(возможно) possibility-with(может) comment-first
    must-or-seems:
      name: Что наверняка так или кажется таким
      shape:
        - S , должно быть , V
        - кажется , S V
        - S кажется C
      notes: deduction-with(должно_быть) seeming-with(кажется) complement-case(INSTRUMENTAL)
  sentences:
    what-may-be.1:
      say: X возможно=perhaps>may@possibility-with(возможно) , | S ключи=key | E@pronoun-early у=at:у тебя=you>your | P в=in рюкзаке=backpack .
      also:
        - X , (S (E P) / E (S P))
        - S , X , (E P)
        - S E , X , P
        - S (E P) , X
    what-may-be.2:
      say: X возможно=perhaps>may@possibility-with(возможно) , | E у=at:у>have вас=you:вы+POLITE | S лёгкая=mild инфекция=infection .
      also:
        - E , X , S
        - E S , X
      not: возможно > можно @word-for-this-sense(возможно,можно) / можете / возможный @possibility-with(возможно)
    what-may-be.3:
      say: T сегодня_вечером=tonight | V может=can>may@possibility-with(может) | Vb быть=be>exist | S@new-subject-last метель=snowstorm .
      also: (T V-Vb S)
      not: может быть > может будь @verb-form-after(может,INFINITIVE) / можно быть @word-for-this-sense(может,можно) / могут быть @verb-agrees
    what-may-be.4:
      say: V не=not ешьте=eat+IMPERATIVE | O эти=this>that грибы=mushroom , | L2 [ потому_что=because ] | S2 они=they | V2 могут=can>may@possibility-with(могут) | V2b быть=be | C2 ядовитыми=poisonous .
      also: (V O) , L2 S2 (V2-V2b C2)
      not: могут > может @verb-agrees / можно @word-for-this-sense(могут,можно) / умеют @skill-or-possibility(уметь,мочь)
    what-may-be.5:
      say: X возможно=perhaps>may@possibility-with(возможно) , | S [ мы=we ] | V не=not доберёмся=reach:добраться | P до=to:до гавани=harbor | T до=before заката=sunset .
      also:
        - X , (S (V P T) / P S (V T) / T S (V P) / (P T) S V)
        - S , X , (V P T)
        - T S , X , (V P)
        - P S , X , (V T)
        - S V P T , X
    must-or-seems.1:
      say: S вы=you:вы+POLITE , | X должно_быть=must-deduction@deduction-with(должно_быть) , | M очень=very | V гордитесь=proud:гордиться | O [ своей=your:свой ] дочерью=daughter+INSTRUMENTAL .
      also:
        - (X , S / S , X ,) (M-V O)
        - O S , X , M V
        - S M V O , X
      not: должно_быть > должен / нужно / надо @deduction-with(должно_быть)
    must-or-seems.2:
      say: X кажется=seem@seeming-with(кажется) , | S госпожа_Новак=ms-novak | C довольна=satisfied | O моими=my успехами=progress:успехи+INSTRUMENTAL .
      also:
        - (X , S / S , X ,) (C O)
        - S C O , X
        - O S , X , C
    must-or-seems.3:
      say: P в=in этих=this расчётах=calculation , | X должно_быть=must-deduction@deduction-with(должно_быть) , | V [ есть=exist:есть ] | S@new-subject-last ошибка=mistake .
      also:
        - X , (P V S / V S P)
        - P V S , X
        - P V , X , S
    must-or-seems.4:
      say: S цены=price | P в=at этой=this гостинице=hotel | V кажутся=seem@seeming-with(казаться) | C разумными=reasonable+INSTRUMENTAL .
      also: (S P) (V C) / S V (C P)
      not: разумными > разумно / разумных / разумным @complement-case(INSTRUMENTAL)
    must-or-seems.5:
      say: S этот=this браслет=bracelet | C очень=very дешёвый=cheap , | L2 так_что=so:так_что | S2 [ он=it:он ] | X2 наверняка=must-deduction:наверняка@deduction-with(наверняка) | C2 поддельный=fake .
      clauses: 2=main
      also:
        - S C , L2 X2 S2 C2
        - браслет этот очень дешёвый, так что он наверняка поддельный.
      not: наверняка > должен / нужно / надо @deduction-with(наверняка)
    story.1:
      say: S Сара=sara | V приходит=come | P домой=home:домой | L2 и=and | V2 находит=find | P2 на=on столе=table | O2 странный=strange чёрный=black предмет=object .
      clauses: 2=main
    story.2:
      say: S она=she | V думает=think , | L2 что=that-clause | S2 это=it , | X2 возможно=perhaps>may , | C2 камень=rock для=for урока=lesson Омара=omar о=about вулканах=volcano .
      clauses: 2=O
    story.3:
      say: E ему=it:он>this , | X должно_быть=must-deduction , | S миллион=million лет=year !
    story.4:
      say: S Омар=omar | V выглядит=look-seem>seem | C смущённым=embarrassed | L2 и=and | M2 тихо=quietly | V2 ставит=put:ставить | P2 на=on него=it:он | O2 свечу=candle .
      clauses: 2=main
    story.5:
      say: S Сара=sara | V целует=kiss | O мужа=husband>he | L2 и=and | M2 отважно=bravely:отважно | V2 съедает=eat:съедать | O2 кусок=piece своего=her:свой именинного=birthday:именинный торта=cake .
      clauses: 2=main
  questions:
    - За что Сара принимает этот предмет? | За камень. | За шляпу. | За игрушку.
    - Что это на самом деле? | Торт. | Лампа. | Буханка хлеба.

obstacles:
  title: Препятствия
  patterns:
    too-or-enough:
      name: Слишком и достаточно
      shape:
        - S слишком C для …
        - S достаточно C , чтобы V
      notes: too-much-with(слишком) enough-with(достаточно) enough-with(хватает)
    against-expectation:
      name: Верно, несмотря ни на что
      shape:
        - хотя S V , S V
        - S V , хотя S V
      notes: although-with(хотя) linker-first
  sentences:
    too-or-enough.1:
      say: S эта=this улица=street | C слишком=too@too-much-with(слишком) узкая=narrow | M для=for автобуса=bus .
      also: (S M) C / C S M
      not: слишком узкая > слишком много узкая @word-not-needed(много) / много узкая @too-much-with(слишком) / слишком узко @adjective-agrees
    too-or-enough.2:
      say: S нож=knife | C недостаточно=enough:недостаточно+not@enough-with(достаточно) острый=sharp , | L2 чтобы=so-that | V2 разрезать=cut:разрезать | O2 ананас=pineapple .
      also:
        - S C , L2 O2 V2
        - L2 V2 O2 , S C
      not: чтобы разрезать > для разрезать / что разрезать @fixed-pair(достаточно,чтобы) / чтобы разрежет @form-needed(INFINITIVE)
    too-or-enough.3:
      say: E мне=i+DATIVE | V не=not хватает=suffice>have+enough@enough-with(хватает) | O терпения=patience+GENITIVE , | L2 чтобы=so-that | V2 играть=play | O2 в=in шахматы=chess .
      also:
        - (E (V O) / O E V / V E O) , L2 (V2 O2)
        - L2 (V2 O2) , E (V O)
        - мне не хватает терпения играть в шахматы.
        - мне терпения не хватает играть в шахматы.
        - играть в шахматы мне не хватает терпения.
      not: терпения > терпение / терпению / терпением @verb-takes-case(хватать,GENITIVE)
    too-or-enough.4:
      say: P в=in океане=ocean | S@new-subject-last слишком=too@too-much-with(слишком) много=much пластика=plastic+GENITIVE .
      also:
        - S P
        - пластика в океане слишком много.
        - в океане пластика слишком много.
    too-or-enough.5:
      say: S ваш=your:ваш сын=son | T [ уже=already ] | C достаточно=enough@enough-with(достаточно) взрослый=old:взрослый , | L2 чтобы=so-that | V2 путешествовать=travel | M2 одному=alone ?
      also:
        - S T C , L2 M2 V2
        - T C S , L2 (V2 M2)
    against-expectation.1:
      say: L2 хотя=although@although-with(хотя) | S2 тропа=path | V2 была=be | C2 крутой=steep , | S мы=we | V добрались=reach:добраться | P до=to:до вершины=summit>top .
      also:
        - L2 S2 (V2 C2) , (S (V P) / P S V)
        - (S (V P) / P S V) , L2 S2 (V2 C2)
        - S , L2 S2 V2 C2 , V P
      not: хотя > несмотря / вопреки / даже @although-with(хотя)
    against-expectation.2:
      say: L2 хотя=although@although-with(хотя) | S2 она=she | C2 талантлива=talented , | E ей=she+DATIVE | V не=not хватает=suffice>have | O уверенности=confidence [ в=in себе=self ] .
      also:
        - L2 S2 C2 , (E (V O) / O E V)
        - (E (V O) / O E V) , L2 S2 C2
        - S2 C2 , L2 E V O
    against-expectation.3:
      say: S я=i | V люблю=love | O свою=my:свой профессию=profession , | L2 хотя=although@although-with(хотя) | S2 она=it:она | T2 часто=often | C2 связана=tie:связанный>stressful со=with стрессом=stress>stressful .
      also:
        - S (V O) , L2 (S2 T2) C2
        - L2 (S2 T2) C2 , S (V O)
    against-expectation.4:
      say: L2 хотя=although@although-with(хотя) | S2 они=they | T2 часто=often | V2 ссорятся=argue , | S они=they | V уважают=respect-verb | O друг_друга=each-other .
      also:
        - L2 S2 (V2 T2) , S (V O)
        - S (V O) , L2 S2 (V2 T2)
        - S (V O) , L2 (V2 T2) / S , L2 T2 V2 , (V O) / L2 T2 V2 , S (V O) ~S2
        - L2 S2 T2 V2 , (V O) ~S
      not: хотя > несмотря_на @word-for-this-sense(хотя,несмотря_на) / вопреки / хотя бы @although-with(хотя)
    against-expectation.5:
      say: S он=he | V узнал=recognize:узнать | O меня=i , | L2 хотя=although@although-with(хотя) | S2 я=i | V2 был=be>wear | C2 в=in шлеме=helmet .
      also:
        - S (V O) , L2 S2 (V2 C2)
        - L2 S2 (V2 C2) , S (V O)
      not: хотя > несмотря_на @word-for-this-sense(хотя,несмотря_на) / вопреки / несмотря @although-with(хотя)
    story.1:
      say: S ресторан=restaurant Тома=tom | C слишком=too мал=small | M для=for вечеринки=party в_честь=for:в_честь дня_рождения=birthday Нины=nina .
    story.2:
      say: L2 хотя=although | O2 еды=food | E2 у=at:у него=he | V2 хватает=suffice>have+enough | R2 на=for:на всех=everyone , | S@topic-first стульев=chair | C только=only двенадцать=twelve .
    story.3:
      say: L2 хотя=although | S2 господин_Силва=mr-silva | V2 ненавидит=hate | O2 громкую=loud музыку=music , | S он=he | M великодушно=generously:великодушно | V предлагает=offer | O свой=his:свой сад=garden .
    story.4:
      say: T к=at:к полуночи=midnight | S студенты=student | V слишком=too устают=tired:уставать , | L2 чтобы=so-that | V2 танцевать=dance , | L3 и=and | S3 музыка=music | V3 смолкает=stop:смолкать .
      clauses: 3=main
    story.5:
      say: O@fragment-alone ещё=more:ещё только=only одну=one песню=song , | X пожалуйста=please , | L2 и=and | M2@fragment-alone немного=a-little громче=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Чего не хватает Тому? | Стульев. | Еды. | Тарелок.
    - Кто в полночь просит ещё музыки? | Господин Силва. | Нина. | Студенты.
