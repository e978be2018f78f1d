imagining:
  title: Игра воображения
  patterns:
    unreal-condition:
      name: Если бы всё было иначе
      shape: если бы S V+л , S бы V+л
      notes: unreal-condition-with(если_бы) unreal-result-with(бы) past-form-for-unreal
      forms: я куплю → я бы купил, я купил бы
    making-wishes:
      name: Как выразить желание
      shape:
        - вот бы S V+л
        - E хотелось бы , чтобы S V+л
        - жаль , что S не V
      notes: wish-with(вот_бы) wish-with(хотелось_бы) past-form-for-unreal
  sentences:
    unreal-condition.1:
      say: L2 если=if бы=CONDITIONAL@unreal-condition-with(если_бы) | E2 у=at:у меня=i | V2 было=be+PAST>have | S2 больше=more времени=time , | S я=i | X бы=CONDITIONAL@unreal-result-with(бы) | V выучила=learn:выучить | O ещё_один=other:ещё_один язык=language .
      also:
        - L2 (E2 V2) S2 , S (X V O / V X O / X O V)
        - S (X V O / V X O / X O V) , L2 (E2 V2) S2
        - L2 E2 V2 S2 , V X O ~S
        - если бы у меня было времени больше, я бы выучила ещё один язык.
      not: было > есть / будет @past-form-for-unreal / были @verb-agrees
    unreal-condition.2:
      say: O что=what | X бы=CONDITIONAL@unreal-result-with(бы) | S ты=you | V делал=do , | L2 если=if бы=CONDITIONAL@unreal-condition-with(если_бы) | V2 был=be+PAST | C2 миллионером=millionaire ?
      also:
        - (O X S V / O S X V / O S V X / S X O V / S O X V) , L2 (V2 C2)
        - L2 S V2 C2 , O (X V)
        - L2 V2 C2 , O (X S V / S X V / S V X)
    unreal-condition.3:
      say: L2 если=if бы=CONDITIONAL@unreal-condition-with(если_бы) | S2 наши=our зарплаты=salary | V2 были=be+PAST | C2 выше=high+COMPARATIVE , | S мы=we | X бы=CONDITIONAL | V купили=buy:купить | O квартиру=apartment побольше=big+COMPARATIVE .
      also:
        - L2 S2 (V2 C2) , S (X V O / V X O / X O V)
        - S (X V O / V X O / X O V) , L2 S2 (V2 C2)
      not: купили > купим / покупаем / купить @past-form-for-unreal
    unreal-condition.4:
      say: S велосипедисты=cyclist | V чувствовали=feel | X@adverb-after-verb бы=CONDITIONAL@unreal-result-with(бы) | O себя=self | C в=in большей=great-degree+COMPARATIVE безопасности=safety>safe , | L2 если=if бы=CONDITIONAL | P2 в=in этом=this тоннеле=tunnel | S2 освещение=lighting | V2 было=be>have | C2 лучше=good+COMPARATIVE .
      also:
        - S (V X O / X V O / X O V) C , L2 ((P2 S2) V2 C2 / P2 V2 (C2 S2) / S2 V2 C2 P2)
        - L2 ((P2 S2) V2 C2 / P2 V2 (C2 S2) / S2 V2 C2 P2) , S (V X O / X V O / X O V) C
    unreal-condition.5:
      say: L2 если=if бы=CONDITIONAL@unreal-condition-with(если_бы) | S2 пчёлы=bee | V2 исчезли=disappear:исчезнуть , | S многие=many:многие виды=species растений=plant | V не=not выжили=survive:выжить | X бы=CONDITIONAL .
      also:
        - L2 (S2 V2) , (S V X / S X V / V X S)
        - S (V X) , L2 (S2 V2)
      not: исчезли > исчезнут / исчезают / исчезнуть @past-form-for-unreal
    making-wishes.1:
      say: X@particle-first(вот_бы) вот_бы=wish:вот_бы@wish-with(вот_бы) | E у=at:у меня=i | T по=in:по утрам=morning | V было=be+PAST>have | S больше=more энергии=energy !
      also:
        - X (E T V) S
        - X (E V) S T
        - X (E T) S V
        - вот бы у меня по утрам было энергии больше!
        - вот бы у меня по утрам энергии было больше!
      not: было > есть / будет / быть @past-form-for-unreal
    making-wishes.2:
      say: X@particle-first(вот_бы) вот_бы=wish:вот_бы@wish-with(вот_бы) | S [ моя=my ] соседка_по_комнате=roommate:соседка_по_комнате | V не=not храпела=snore+PAST | M так=so-degree громко=loudly !
      also:
        - X S M V
        - вот бы моя соседка по комнате храпела не так громко!
        - вот бы моя соседка по комнате не так громко храпела!
      not: храпела > храпит / храпеть / будет храпеть @past-form-for-unreal
    making-wishes.3:
      say: E Саре=sara+DATIVE | V хотелось=want:хотеться>wish@wish-with(хотелось_бы) | X@adverb-after-verb бы=CONDITIONAL , | L2 чтобы=so-that | S2 [ её=her ] график=schedule | P2 в=at больнице=hospital | V2 был=be+PAST | C2 более=more:более гибким=flexible .
      clauses: 2=O
      also:
        - E (V X) , L2 (S2 P2) (V2 C2)
        - E (V X) , L2 S2 V2 (C2 P2)
      not: был > будет / есть / быть @verb-form-after(чтобы,PAST)
    making-wishes.4:
      say: C [ как=how ] жаль=regret:жаль>wish@wish-with(жаль) , | L2 [ что=that-clause ] | S2 ты=you | V2 не=not можешь=can | V2b увидеть=see:увидеть | O2 эту=this радугу=rainbow | M2 [ вместе=together ] с=with нами=we .
      clauses: 2=O
      also: C , L2 S2 V2 (V2b O2 M2)
    making-wishes.5:
      say: E вам=you:вы+DATIVE | T никогда=never>ever | V не=not хотелось=want:хотеться+PAST>wish@wish-with(хотелось) | Vb жить=live | P в=in тихом=quiet пригороде=suburb ?
      also:
        - ((E T) V / T V E / E V T / V E T) (Vb P)
        - Vb P E T V
        - T V Vb P ~E
    story.1:
      say: C@emphasis-first усталый=tired и=and мрачный=gloomy , | S Том=tom | V чистит=peel | O картошку=potato | P на=on>in своей=his:свой жаркой=hot:жаркий кухне=kitchen .
    story.2:
      say: X@particle-first(вот_бы) вот_бы=wish:вот_бы | E у=at:у меня=i | V была=be>have | S яхта=yacht | M вместо=instead-of ресторана=restaurant !
    story.3:
      say: L2 если=if бы=CONDITIONAL | E2 у=at:у тебя=you | V2 была=be>have | S2 яхта=yacht , | O что=what | X бы=CONDITIONAL | S ты=you | V делал=do | T целыми=whole:целый>all днями=day ?
    story.4:
      say: S я=i | X бы=CONDITIONAL | V уплыл=sail:уплыть | P на=to:на остров=island | L2 и=and | V2 готовил=cook | R2 жителям_деревни=villager | O2 рыбное=fish:рыбный рагу=stew .
      clauses: 2=main
    story.5:
      say: X поздравляю=congratulations , | S ты=you | T только_что=just | V открыл=open:открыть | O ещё_один=other:ещё_один ресторан=restaurant !
  questions:
    - Что делает Том, пока мечтает? | Чистит картошку. | Моет посуду. | Печёт хлеб.
    - Что Том делал бы на острове? | Готовил бы для людей. | Спал бы на пляже. | Строил бы дом.

regrets:
  title: Сожаления
  patterns:
    unreal-past:
      name: Если бы прошлое было другим
      shape: если бы S V+л , S бы V+л
      notes: unreal-past-with(если_бы) unreal-result-with(бы) form-needed(PAST)
      forms: я не успела → я бы успела
    past-mistakes:
      name: Что надо было сделать
      shape:
        - E надо было V
        - E следовало V
        - E не стоило V
      notes: should-have-with(надо_было) experiencer-case(DATIVE) verb-form-after(не_стоило,IMPERFECTIVE)
      forms:
        - надо → надо было
        - следует → следовало
        - не стоит → не стоило
  sentences:
    unreal-past.1:
      say: L2 если=if бы=CONDITIONAL@unreal-past-with(если_бы) | S2 я=i | V2 вышла=leave:выйти | T2 раньше=early+COMPARATIVE , | S [ я=i ] | V успела=catch-transport:успеть | X@adverb-after-verb бы=CONDITIONAL | O на=on поезд=train .
      also:
        - L2 S2 (V2 T2) , S (V-X O)
        - S2 (V X O / X (V O)) , L2 S (V2 T2)
        - L2 S (V2 T2) , S2 (V X O / X (V O))
      not: вышла > выйду / выхожу @form-needed(PAST) / была вышла @word-not-needed(была)
    unreal-past.2:
      say: L2 если=if бы=CONDITIONAL@unreal-past-with(если_бы) | S2 ты=you | V2 следовал=follow | O2 рецепту=recipe , | S блины=pancake | X бы=CONDITIONAL | V не=not подгорели=burn-intransitive:подгореть .
      also:
        - L2 S2 (V2 O2) , S (X V)
        - S (X V) , L2 S2 (V2 O2)
      not: подгорели > подгорят / подгорают / подгореть @form-needed(PAST)
    unreal-past.3:
      say: S мы=we | X бы=CONDITIONAL@unreal-result-with(бы) | V приехали=arrive:приехать | T раньше=earlier>soon , | L2 если=if бы=CONDITIONAL@unreal-past-with(если_бы) | V2 выбрали=choose:выбрать | O2 другой=other маршрут=route .
      also:
        - S (X V T / V X T / X T V / T V X) , L2 (V2 O2)
        - L2 (V2 O2) , S (X V T / V X T / X T V)
        - L2 S (V2 O2) , (V X T / T X V / T V X)
    unreal-past.4:
      say: L2 если=if бы=CONDITIONAL@unreal-past-with(если_бы) | S2 вертолёт=helicopter | V2 не=not прилетел=come:прилететь , | S моряки=sailor | X бы=CONDITIONAL | V утонули=drown:утонуть .
      also:
        - L2 (S2 V2) , S (X V)
        - S (X V) , L2 (S2 V2)
      not: прилетел > прилетит / прилетает / прилететь @form-needed(PAST)
    unreal-past.5:
      say: S она=she | X бы=CONDITIONAL | V уволилась=resign:уволиться , | L2 если=if бы=CONDITIONAL@unreal-past-with(если_бы) | S2 работодатель=employer | V2 платил=pay | R2 ей=she | M2 больше=more ?
      also:
        - (S X V / S V X / V X S) , L2 (S2 ((V2 R2) M2 / R2 M2 V2 / M2 (R2 V2)) / R2 S2 V2 M2)
        - L2 (S2 ((V2 R2) M2 / R2 M2 V2 / M2 (R2 V2)) / R2 S2 V2 M2) , (S X V / S V X / V X S)
    past-mistakes.1:
      say: E [ мне=i+DATIVE ] | V надо=should:надо было=PAST@should-have-with(надо_было) | M внимательнее=carefully:внимательно+more | Vb прочитать=read:прочитать | O договор=contract .
      also:
        - (E V) (M Vb O)
        - O E V (M Vb)
      not: надо было > надо был / надо были / надо была @word-never-changes(надо_было)
    past-mistakes.2:
      say: E вам=you:вы+DATIVE | V следовало=should+PAST@should-have-with(следовало) | Vb проконсультироваться=consult:проконсультироваться | M с=with врачом=doctor , | L2 прежде_чем=before:прежде_чем | V2 принимать=take-medicine | O2 этот=this препарат=medication .
      also:
        - (E V) (Vb M) , L2 (V2 O2)
        - L2 V2 O2 , (E V) (Vb M)
        - E V , L2 V2 O2 , Vb M
    past-mistakes.3:
      say: E нам=we+DATIVE | V не=not стоило=should:стоит+PAST@should-have-with(не_стоило) | Vb тратить=spend | O все=all [ свои=our:свой ] сбережения=savings | M на=on мебель=furniture .
      also:
        - (E V) (Vb O M)
        - M E V Vb O
        - O E V Vb M
        - Vb O M E V
      not: тратить > тратили / тратим / потратили @verb-form-after(не_стоило,INFINITIVE)
    past-mistakes.4:
      say: S производитель=manufacturer | V должен=must>should был=PAST@should-have-with(должен_был) | Vb предупредить=warn:предупредить | O клиентов=customer | Ob о=about неисправных=faulty кабелях=cable .
      also:
        - S V (Vb O Ob)
        - Ob S V (Vb O)
        - производитель был должен предупредить клиентов о неисправных кабелях.
      not: должен был > должен было / должно было @verb-agrees-gender / надо был @should-have-with(должен_был)
    past-mistakes.5:
      say: E мне=i+DATIVE | V следовало=should+PAST@should-have-with(следовало) | M спокойнее=calmly+more | Vb ответить=respond:ответить | O на=to:на её=her критику=criticism ?
      also:
        - (E V) (M Vb O)
        - O E V (M Vb)
    story.1:
      say: S господин_Силва=mr-silva | V возвращается=return | P из=from долгой=long:долгий поездки=trip | L2 и=and | V2 видит=see>find , | L3 что=that-clause | S3 его=his сад=garden | V3 зарос=grow:зарасти>full | M3 сорняками=weed .
      clauses: 2=main 3=O2
    story.2:
      say: X простите=sorry:простите , | E мне=i | V не=not следовало=should | Vb запускать=neglect:запускать | O ваш=your:ваш сад=garden .
    story.3:
      say: T потом=then | S они=they | V обнаруживают=discover | P за=behind живой_изгородью=hedge | O огромную=enormous тыкву=pumpkin .
    story.4:
      say: L2 если=if бы=CONDITIONAL | S2 я=i | V2 был=be | P2 здесь=here , | S я=i | X бы=CONDITIONAL | V вырвал=remove:вырвать | O это=this растение=plant | M вместе=together с=with сорняками=weed .
    story.5:
      say: S тыква=pumpkin | V получает=receive>win | O приз=prize , | L2 и=and | T2 теперь=now:теперь | S2 Омар=omar | M2 гордо=proudly | V2 называет=call-name | O2 себя=self | C2 садоводом=gardener:садовод .
      clauses: 2=main
  questions:
    - Где растёт тыква? | За живой изгородью. | Возле ворот. | Под скамейкой.
    - Почему тыква уцелела? | Омар запустил сад. | Омар поливал её каждый день. | Господин Силва её укрыл.

getting-things-done:
  title: Чужими руками
  patterns:
    having-things-done:
      name: Когда работу делает кто-то другой
      shape:
        - R V+ли O
        - S V O у …
      notes: have-done-with(починили) receiver-case(DATIVE)
      forms:
        - я починил ноутбук → мне починили ноутбук
        - мы покрасим потолок → нам покрасят потолок
    making-and-letting:
      name: Заставить или разрешить
      shape:
        - S заставил O V
        - S разрешил R V
      notes: causative-with(заставить) permission-with(разрешить) verb-takes-case(разрешить,DATIVE)
      forms:
        - заставить меня, нас, дочь
        - разрешить мне, нам, дочери
  sentences:
    having-things-done.1:
      say: R мне=i+DATIVE | V починили=repair:починить+IMPERSONAL@have-done-with(мне_починили) | O ноутбук=laptop | P в=at магазине=store около=near рынка=market .
      also: R (V O P) / O R (V P) / P R (V O) / V R O P
      not: мне починили > я починили / меня починили @receiver-case(DATIVE) / мне починился @have-done-with(мне_починили)
    having-things-done.2:
      say: T на=on следующей=next неделе=week | R нам=we+DATIVE | V покрасят=paint:покрасить+IMPERSONAL@have-done-with(нам_покрасят) | O потолок=ceiling | P на=on кухне=kitchen .
      also: (T R) (V O P) / R V (O P T) / (O P) R (V T) / T (O P) R V / P (T R) V O / T P R V O / P R V O T / R O P (V T)
      not: нам покрасят > мы покрасят / нас покрасят @receiver-case(DATIVE) / нам покрасится @have-done-with(нам_покрасят)
    having-things-done.3:
      say: P где=where | V можно=can:можно | Vb перевести=translate:перевести@have-done-with(можно_перевести) | O [ мой=my ] диплом=diploma | M на=into:на английский=english ?
      also:
        - P V (Vb O M)
        - O P V (Vb M)
    having-things-done.4:
      say: E вам=you:вы+DATIVE | V стоит=should:стоит | T до=before зимы=winter | Vb заказать=order:заказать@have-done-with(заказать) | O чистку=clean-verb:чистка дымохода=chimney .
      also:
        - (E V) (T Vb O)
        - (T E) V Vb O
        - O E V Vb T
    having-things-done.5:
      say: S госпожа_Новак=ms-novak | V заказала=order:заказать@have-done-with(заказать) | O печать=print:печать новых=new брошюр=brochure | M для=for конференции=conference .
      also: S (V O M) / O S (V M) / M S (V O) / (O M) (S V)
      not: заказала > имела / была @have-done-with(заказать) / заказал @verb-agrees-gender
    making-and-letting.1:
      say: S клиент=client | V заставил=CAUSATIVE@causative-with(заставить) | O нас=we+ACCUSATIVE | T три=three раза=time-occasion | Vb менять=change | Ob дизайн=design .
      also:
        - S (V O) (T Vb Ob)
        - (S T) (V O) Vb Ob
      not: заставил нас > сделал нас @causative-with(заставить) / заставил нам / заставил мы @verb-takes-case(заставить,ACCUSATIVE)
    making-and-letting.2:
      say: S хозяйка_квартиры=landlady | V разрешает=let@permission-with(разрешать) | R мне=i+DATIVE | Vb хранить=keep-store | O велосипед=bicycle | P в=in подвале=cellar:подвал .
      also:
        - S (V R) (Vb O P)
        - O S (V R) (Vb P)
        - R S V Vb O P
      not: мне > меня / я / мной @verb-takes-case(разрешать,DATIVE)
    making-and-letting.3:
      say: S эта=this мелодия=melody | T всегда=always | V заставляет=CAUSATIVE@causative-with(заставлять) | O меня=i | Vb вспоминать=reminisce>think | Ob о=about жене=wife .
      also:
        - S T (V O) (Vb Ob)
        - S O T V Vb Ob
        - S V O T Vb Ob
        - T S V O Vb Ob
        - O S T V Vb Ob
    making-and-letting.4:
      say: X пожалуйста=please , | V не=not давай=give+IMPERATIVE>let@permission-with(давать) | R [ своей=your:свой ] собаке=dog+DATIVE | Vb жевать=chew | O ковёр=rug .
      also:
        - (X , V / V , X ,) R (Vb O)
        - V R (Vb O) , X
        - V R , X , Vb O
        - X , V Vb (R O)
    making-and-letting.5:
      say: S Сара=sara и=and Омар=omar | T вчера=yesterday | V разрешили=let:разрешить@permission-with(разрешить) | R дочери=daughter+DATIVE | Vb украсить=decorate:украсить | O торт=cake .
      also:
        - ((S T) (V R) / S V (R T) / R (S T) V) (Vb O)
        - S V R Vb O T
        - вчера Омар и Сара разрешили дочери украсить торт.
        - Омар и Сара вчера разрешили дочери украсить торт.
      not: дочери украсить > дочь украсить @verb-takes-case(разрешить,DATIVE) / дочери украсила / дочери украсит @verb-form-after(разрешить,INFINITIVE)
    story.1:
      say: T перед=before:перед>for школьным=school:школьный концертом=concert | S Омар=omar | V сдаёт=give:сдавать | P в=to:в чистку=clean-verb:чистка | O свой=his:свой единственный=only-adj костюм=suit .
    story.2:
      say: T перед=before:перед выходом=leave:выход | S он=he | V разрешает=let | R дочери=daughter | Vb поесть=eat:поесть | O вишни=cherry | P у=at:у него=he>his на=on коленях=lap .
    story.3:
      say: P на=on пиджаке=jacket:пиджак | V@verb-before-new-subject появляется=appear | S@new-subject-last красное=red пятно=stain , | L2 и=and | S2 Сара=sara | V2 заставляет=CAUSATIVE | O2 мужа=husband>he | V2b стоять=stand | M2 смирно=still-motionless:смирно .
      clauses: 2=main
    story.4:
      say: S она=she | M спокойно=calmly | V прикалывает=pin-verb | P поверх=over:поверх пятна=stain | O тюльпан=tulip .
    story.5:
      say: P на=at:на концерте=concert | S коллеги=colleague | V говорят=say:говорить , | L2 что=that-clause | S2 он=he | T2 ещё=yet никогда=never | V2 не=not выглядел=look-seem | M2 так=so-degree элегантно=elegant .
      clauses: 2=O
  questions:
    - От чего появляется пятно? | От вишни. | От томатного супа. | От красной краски.
    - Как Сара решает проблему? | Прячет пятно. | Стирает пиджак. | Берёт костюм у знакомых.

cause-and-effect:
  title: Причина и следствие
  patterns:
    degree-and-result:
      name: Степень и её следствие
      shape:
        - S V таким C , что S V
        - S V так M , что S V
      notes: degree-result-with(такой) degree-result-with(так)
      forms:
        - такой густой, такая густая
        - так уверенно, так много
    growing-together:
      name: Когда одно меняется вместе с другим
      shape:
        - чем M S V , тем M S V
        - чем C S , тем C S
      notes: the-more-with(чем,тем) comparison-first form-needed(COMPARATIVE)
      forms:
        - много → больше, мало → меньше
        - долго → дольше, дорогой → дороже
  sentences:
    degree-and-result.1:
      say: S суп=soup | V был=be | C таким=such>so-degree@degree-result-with(такой) солёным=salty , | L2 что=that-clause | S2 никто=nobody | V2 не=not мог=can | O2 его=it:он | V2b есть=eat .
      also:
        - (S (V C) / C V S) , L2 (S2 ((V2-V2b O2) / V2-O2-V2b) / O2 (S2 V2-V2b))
        - S V C , L2 (V2b O2) S2 V2
        - S V C , L2 S2 (V2b O2) V2
      not: что > который / чем / как @fixed-pair(такой,что)
    degree-and-result.2:
      say: S туман=fog | V был=be | C таким=such>so-degree@degree-result-with(такой) густым=dense , | L2 что=that-clause | S2 мы=we | V2 не=not видели=see | O2 моста=bridge .
      also:
        - (S (V C) / C V S) , L2 (S2 (V2 O2) / O2 S2 V2)
        - V C S , L2 S2 V2 O2
    degree-and-result.3:
      say: S она=she | V говорила=speak | M так=so-degree@degree-result-with(так) уверенно=confidently , | L2 что=that-clause | S2 инвесторы=investor | V2 верили=believe | O2 каждому=every слову=word .
      also: (S (V M) / V S M / M S V) , L2 (S2 (V2 O2) / O2 S2 V2)
      not: так > такая / такой / такое @word-for-this-sense(так,такой)
    degree-and-result.4:
      say: S день=day | V был=be | C таким=such@degree-result-with(такой) изнурительным=exhausting , | L2 что=that-clause | S2 я=i | V2 заснула=fall-asleep:заснуть | T2 за=at:за ужином=dinner .
      also: (S (V C) / C V S) , L2 (S2 (V2 T2) / T2 S2 V2)
      not: что > чтобы / чем / который @fixed-pair(такой,что)
    degree-and-result.5:
      say: S кандидатов=candidate+GENITIVE | V было=be>exist | M так=so-degree@degree-result-with(так) много=many , | L2 что=that-clause | S2 собеседования=job-interview | V2 длились=last-verb | T2 всю=all:весь неделю=week .
      also: (S (V M) / V M S / M (V S)) , L2 (S2 (V2 T2) / T2 V2 S2)
    growing-together.1:
      say: M2@comparison-first чем=than@the-more-with(чем,тем) больше=more | S2 я=i | V2 тренируюсь=practice-verb , | M@comparison-first тем=so-degree:тем увереннее=confidently+more | S [ я=i ] | V говорю=speak .
      also:
        - S2 V M , M2 S V2
        - M2 V2 , M S V ~S2
      not: тем увереннее > тем уверенно @form-needed(COMPARATIVE) / чем увереннее / так увереннее @the-more-with(чем,тем)
    growing-together.2:
      say: C2@comparison-first чем=than@the-more-with(чем,тем) больше=big+COMPARATIVE | S2 кредит=loan , | C@comparison-first тем=so-degree:тем выше=high+COMPARATIVE | S ежемесячные=monthly платежи=payment:платёж .
      also:
        - S C , C2 S2
        - чем кредит больше, тем ежемесячные платежи выше.
        - чем кредит больше, тем выше ежемесячные платежи.
        - чем больше кредит, тем ежемесячные платежи выше.
        - чем выше кредит, тем больше ежемесячные платежи.
      not: выше > высокие / высоко / высокий @form-needed(COMPARATIVE)
    growing-together.3:
      say: M2@comparison-first чем=than@the-more-with(чем,тем) больше=more | S2 [ вы=you:вы+POLITE ] | V2 трёте=rub | O2 глаза=eye , | M@comparison-first тем=so-degree:тем сильнее=heavily+COMPARATIVE>more | S они=they | V будут=FUTURE | Vb чесаться=itch .
      also:
        - M2 S2 (V2 O2) , M (S V Vb / S Vb V / V S Vb)
        - чем сильнее вы трёте глаза, тем больше они будут чесаться.
    growing-together.4:
      say: M2@comparison-first чем=than@the-more-with(чем,тем) меньше=less | O2 пластика=plastic | S2 мы=we | V2 используем=use , | M@comparison-first тем=so-degree:тем меньше=less | V вредим=harm-verb | O окружающей_среде=environment+DATIVE .
      also:
        - M2 (O2 S2 V2 / S2 V2 O2 / S2 O2 V2) , M (V O)
        - M2 (O2 V2) , M S2 V O
    growing-together.5:
      say: T2@comparison-first чем=than@the-more-with(чем,тем) дольше=long-time+COMPARATIVE | V2 длилась=last-verb | S2 засуха=drought , | C@comparison-first тем=so-degree:тем дороже=expensive+more | V становилась=become | S пшеница=wheat .
      also:
        - T2 (V2 S2) , C (V S)
        - S V C , T2 V2 S2
      not: тем дороже > тем дорогая @form-needed(COMPARATIVE) / чем дороже / так дороже @the-more-with(чем,тем)
    story.1:
      say: S кошка=cat господина_Силвы=mr-silva | V взбирается=climb | P на=on>up сосну=pine-tree | M так=so-degree высоко=high-adv , | L2 что=that-clause | S2 никто=nobody | V2 не=not может=can | O2 её=it:она | V2b достать=reach:достать .
    story.2:
      say: M2@comparison-first чем=than громче=loudly+COMPARATIVE | V2 кричат=shout | S2 соседи=neighbor , | M@comparison-first тем=so-degree:тем дальше=far+COMPARATIVE | S она=it:она | V ползёт=crawl | P по=along:по ветке=branch .
    story.3:
      say: S Лео=leo | V лезет=climb:лезть | P на=on дерево=tree , | L2 но=but | E2 ему=he | V2 становится=become | C2 так=so-degree страшно=scared:страшно , | L3 что=that-clause | S3 он=he | V3 не=not может=can | V3b пошевелиться=move:пошевелиться .
      clauses: 2=main 3=under-2
    story.4:
      say: S кошка=cat | V зевает=yawn , | V2 перешагивает=step-verb:перешагивать | P2 через=over:через него=he | L3 и=and | V3 спускается=descend | V3b ужинать=dine>dinner .
      clauses: 2=main 3=main
    story.5:
      say: S господин_Силва=mr-silva | V приносит=bring | O лестницу=ladder:лестница | L2 и=and | V2 обещает=promise | O2 ничего=nothing | V2b не=not рассказывать=tell | R2 журналистам=journalist .
      clauses: 2=main
  questions:
    - Почему Лео замирает на месте? | Ему страшно. | Он поранился. | Он зацепился за ветку.
    - Кому в итоге нужна лестница? | Лео. | Кошке. | Соседскому ребёнку.

in-what-order:
  title: Что за чем
  patterns:
    earlier-past:
      name: Что произошло ещё раньше
      shape:
        - когда S V+л , S уже V+л
        - S V+л , что S V+л
      notes: earlier-past-with(уже) perfective-for-whole
    time-limits:
      name: Когда что-то начинается или кончается
      shape:
        - как только S V , S V
        - S V , пока S не V
      notes: as-soon-as-with(как_только) until-with(пока_не) empty-negative(пока)
  sentences:
    earlier-past.1:
      say: L2 когда=when-link | S2 я=i | V2 добрался=reach:добраться | P2 до=to:до посольства=embassy , | S оно=it:оно | T уже=already@earlier-past-with(уже) | V закрылось=close:закрыться+PERFECTIVE .
      also: L2 S2 (V2 P2) , S T V
      not: закрылось > имело закрылось @word-not-needed(имело) / закроется @tense-matches-time / закрыло @transitive-pair(закрыться,закрыть)
    earlier-past.2:
      say: S Мия=mia | V осознала=realize:осознать , | L2 что=that-clause | M2 неправильно=correctly:неправильно+not>misunderstand | V2 поняла=understand:понять>misunderstand@perfective-for-whole | O2 вопрос=question клиента=client .
      clauses: 2=O
      also: S V , L2 (M2 V2 O2)
    earlier-past.3:
      say: L2 когда=when-link | V2@verb-before-new-subject пришёл=arrive:прийти | S2 сантехник=plumber , | S мы=we | T уже=already@earlier-past-with(уже) | V устранили=fix:устранить+PERFECTIVE | O протечку=leak-noun .
      also:
        - L2 (V2 S2) , (S T (V O) / (S O) T V)
        - (S T (V O) / (S O) T V) , L2 (V2 S2)
      not: устранили > были устранили @word-not-needed(были) / устраним @tense-matches-time / устранить @verb-agrees
    earlier-past.4:
      say: S ты=you | T когда-нибудь=ever | V пользовалась=use:пользоваться | O микроскопом=microscope , | L2 до_того_как=before:до_того_как@before-with(до_того_как) | V2 начала=start:начать | V2b изучать=study | O2 биологию=biology ?
      also:
        - (S (V T O) / T S V O / O S (V T) / V S T O) , L2 V2 (V2b O2)
        - L2 V2 V2b O2 , (S (V T O) / V S T O)
        - L2 S V2 V2b O2 , (T V) O
        - (T V) O , L2 V2 V2b O2 ~S
    earlier-past.5:
      say: S пассажиры=passenger | V были=be | C в_ярости=furious , | L2 потому_что=because | S2 их=their вещи=belongings | V2 исчезли=vanish:исчезнуть+PERFECTIVE@perfective-for-whole .
      also: S (V C) , L2 (S2 V2)
      not: исчезли > были исчезли @word-not-needed(были) / исчезнув / исчезнуть @verb-agrees
    time-limits.1:
      say: S [ я=i ] | V позвоню=call:позвонить | R тебе=you , | L2 как_только=as-soon-as@as-soon-as-with(как_только) | V2 закончится=end-verb:закончиться+FUTURE | S2 семинар=seminar .
      also:
        - S (V R) , L2 (V2 S2)
        - L2 (V2 S2) , S (V R)
      not: закончится > закончился @tense-matches-time / закончит @transitive-pair(закончиться,закончить) / закончиться @verb-agrees
    time-limits.2:
      say: M осторожно=gently:осторожно | V помешивай=stir+IMPERATIVE | O смесь=mixture , | L2 пока=until:пока@until-with(пока_не) | S2 [ она=it:она ] | V2 не=PART@empty-negative(пока) станет=become:стать | C2 однородной=smooth .
      also:
        - (M V O) , L2 S2 (V2 C2)
        - L2 S2 V2 C2 , (M V) O
      not: пока > до @word-for-this-sense(пока,до) / перед / во_время @until-with(пока_не)
    time-limits.3:
      say: L2 как_только=as-soon-as@as-soon-as-with(как_только) | V2@verb-before-new-subject появилась=appear:появиться | S2 дирижёр=conductor , | S публика=audience | V начала=begin:начать | Vb хлопать=clap .
      also:
        - L2 (V2 S2) , S (V Vb)
        - S V Vb , L2 (V2 S2)
        - S , L2 (V2 S2) , V Vb
    time-limits.4:
      say: S мы=we | V не=not можем=can | Vb начать=start:начать | O проект=project , | L2 пока=until:пока@until-with(пока_не) | V2 не=PART@empty-negative(пока) получим=receive:получить+we | O2 оплату=payment .
      also:
        - (S ((V-Vb O) / V-O-Vb) / O S (V Vb) / Vb O S V) , L2 (V2 O2)
        - L2 (V2 O2) , (S ((V-Vb O) / V-O-Vb) / O S (V Vb) / Vb O S V)
        - L2 S V2 O2 , (V Vb-O)
    time-limits.5:
      say: S пешеходы=pedestrian | M терпеливо=patiently | V ждали=wait , | L2 пока=until:пока@until-with(пока) | P2 на=on светофоре=traffic-light | V2 [ не=PART@empty-negative(пока) ] загорелся=catch-fire:загореться>become | S2@new-subject-last зелёный=green .
      also:
        - S (M V) , L2 (P2 (V2 S2) / V2 (S2 P2) / S2 (P2 V2))
        - L2 (P2 V2 S2 / V2 S2 P2) , S (M V)
      not: пока > до @word-for-this-sense(пока,до) / перед / во_время @until-with(пока)
    story.1:
      say: S Нина=nina | V работала=work | O над=over>on дипломом=thesis:диплом , | L2 пока=until:пока | T2 на=at:на рассвете=dawn | S2 её=her ноутбук=laptop | M2 вдруг=suddenly | V2 не=PART сломался=break-down:сломаться .
    story.2:
      say: S она=she | T никогда=never | V не=not делала=make | O резервных_копий=backup , | L2 поэтому=so | M2 в=in слезах=tear | V2 позвонила=call:позвонить | R2 Тому=tom .
      clauses: 2=main
    story.3:
      say: L2 как_только=as-soon-as | S2 он=he | V2 услышал=hear:услышать | O2 эту=this новость=news , | S он=he | V принёс=bring:принести | R ей=she | O распечатанный=print:распечатать+PARTICIPLE экземпляр=copy .
    story.4:
      say: S она=she | V забыла=forget:забыть , | L2 что=that-clause | T2 в=in>on воскресенье=sunday | V2 отправила=send:отправить | R2 ему=he | O2 черновик=draft .
      clauses: 2=O
    story.5:
      say: S я=i | O ничего=nothing | V не=not понял=understand:понять , | L2 но=but | M2 с_гордостью=proudly:с_гордостью | V2 показываю=show | O2 его=it:он | R2 каждому=every клиенту=customer !
      clauses: 2=main
  questions:
    - Что забыла Нина? | Что у Тома есть черновик. | Свой пароль. | Дату экзамена.
    - Что Том делает с её дипломом? | Показывает его клиентам. | Исправляет в нём ошибки. | Записывает на нём рецепты.

making-a-case:
  title: Доводы
  patterns:
    adding-a-point:
      name: Как добавить более сильный довод
      shape:
        - S не только C , но и C
        - S не только V , но и V
      notes: not-only-with(не_только,но_и) parallel-halves
    one-or-none:
      name: Одно из двух или ни то ни другое
      shape:
        - либо … , либо …
        - не V ни … , ни …
      notes: either-or-with(либо) neither-nor-with(ни) negative-concord(ни)
  sentences:
    adding-a-point.1:
      say: S эта=this квартира=apartment | C не=not только=only@not-only-with(не_только,но_и) уютная=cozy , | Cb но=but и=also:и недорогая=affordable:недорогой .
      also:
        - эта квартира не только недорогая, но и уютная.
        - квартира эта не только уютная, но и недорогая.
      not: но и > и но / но или / чем и @fixed-pair(не_только,но_и)
    adding-a-point.2:
      say: S солнечная=solar энергия=energy | C не=not только=only@not-only-with(не_только,но_и) чище=clean+COMPARATIVE , | Cb но=but и=also:и дешевле=cheap+COMPARATIVE | M угля=coal+than .
      also:
        - S C M , Cb
        - солнечная энергия не только дешевле, но и чище угля.
        - солнечная энергия не только дешевле угля, но и чище.
    adding-a-point.3:
      say: S вы=you:вы+POLITE | X@particle-before-focus(не_только) не=not только=only@not-only-with(не_только,но_и) | V выявили=identify:выявить | O проблему=problem , | L2 но=but и=also:и | V2 нашли=find:найти | O2 решение=solution .
      clauses: 2=main
      also: S X (V O) , L2 (V2 O2)
      not: не только > нет только / только не / ни только @not-only-with(не_только,но_и)
    adding-a-point.4:
      say: S вакцины=vaccine | V защищают=protect | O не=not только=only@not-only-with(не_только,но_и) наших=our детей=child , | Ob но=but и=also:и всё=whole общество=community:общество .
      also: S O V , Ob
    adding-a-point.5:
      say: S она=she | C не=not только=only@not-only-with(не_только,но_и) моя=my коллега=colleague , | Cb но=but и=also:и самая=most близкая=close-adj подруга=friend:подруга .
      also:
        - она не только коллега, но и моя самая близкая подруга.
        - она не только коллега, но и самая близкая моя подруга.
      not: но и > и но / но или / чем и @fixed-pair(не_только,но_и)
    one-or-none.1:
      say: S мы=we | V можем=can | L@particle-before-focus(либо) либо=either@either-or-with(либо) | Vb отложить=postpone:отложить | O конференцию=conference , | L2 либо=or:либо | V2 провести=hold-event:провести | O2 [ её=it:она ] | M2 онлайн=online .
      clauses: 2=main
      also:
        - S V L (Vb O) , L2 ((V2 O2) M2 / M2 (O2 V2))
        - O S V L Vb , L2 V2 O2 M2
        - S V L V2 (O M2) , L2 Vb O2
        - S V O L Vb , L2 V2 O2 M2
        - (L S) V Vb O , L2 V2 O2 M2
        - V L Vb O , L2 V2 O2 M2 ~S
    one-or-none.2:
      say: E у=at:у меня=i | V нет=not:нет+have | S ни=neither@neither-nor-with(ни) времени=time , | Sb ни=nor сил=strength>energy | M на=for:на ссору=argument-quarrel .
      also:
        - (E M) V S , Sb
        - E V Sb , S M
        - (E M) V Sb , S
        - S , Sb M E V
        - V E S , Sb M
      not: нет ни времени > есть ни времени @negative-concord(ни) / нет не времени @word-for-this-sense(ни,не) / нет ни время @negation-case(GENITIVE)
    one-or-none.3:
      say: S [ вы=you:вы+POLITE ] | V можете=can | Vb подать=submit:подать | O заявление=application | M либо=either@either-or-with(либо) онлайн=online , | Mb либо=or:либо лично=in-person .
      also: (S V Vb O / O S V Vb / Vb O S V / S V O Vb) (M , Mb / Mb , M)
    one-or-none.4:
      say: S ни=neither@neither-nor-with(ни) продавец=seller , | Sb ни=nor производитель=manufacturer | V не=not@negative-concord(ни) ответили=answer:ответить | O на=on [ мою=my ] жалобу=complaint .
      also:
        - (S , Sb / Sb , S) (V O)
        - O (S , Sb / Sb , S) V
        - O V (S , Sb / Sb , S)
      not: не ответили > ответили / нет ответили @negative-concord(ни) / ни ответили @word-for-this-sense(не,ни)
    one-or-none.5:
      say: L@linker-first либо=either@either-or-with(либо) | S этот=this термометр=thermometer | C неисправен=faulty , | L2 либо=or:либо | E2 у=at:у>have тебя=you | S2 высокая=high температура=fever:температура .
      clauses: 2=main
      also:
        - L E2 S2 , L2 S C
        - L S C , L2 S2 E2
        - либо этот термометр неисправен, либо у тебя температура высокая.
      not: либо этот > ли этот / ни этот / любой этот @either-or-with(либо)
    story.1:
      say: P в=in новом=new десерте=dessert Тома=tom | V есть=exist:есть>contain | S не=not только=only персики=peach , | Sb но=but и=also:и оливки=olive .
    story.2:
      say: S ни=neither Мия=mia , | Sb ни=nor Лео=leo | V не=not могут=can | Vb съесть=eat:съесть | O больше=more одной=one+than ложки=spoonful .
    story.3:
      say: X честно_говоря=frankly:честно_говоря , | E тебе=you | V надо=must:надо | L@particle-before-focus(либо) либо=either | Vb изменить=change:изменить | O рецепт=recipe , | L2 либо=or:либо | V2 найти=find:найти | O2 друзей=friend посмелее=brave+COMPARATIVE .
      clauses: 2=main
    story.4:
      say: S слегка=slightly обиженный=offended Том=tom | V добавляет=add | O немного=some:немного уксуса=vinegar | L2 и=and | V2 подаёт=serve | O2 десерт=dessert | C2@complement-after-object как=as салат=salad .
      clauses: 2=main
    story.5:
      say: S друзья=friend | V съедают=eat:съедать | O всё=everything | L2 и=and | V2 называют=call-name | O2 его=he | C2@complement-after-object гением=genius .
      clauses: 2=main
  questions:
    - Что Том добавляет в блюдо? | Уксус. | Мёд. | Сливки.
    - Что Мия и Лео думают о салате? | Он им очень нравится. | Он слишком кислый. | Он слишком сладкий.

adding-detail:
  title: Подробности
  patterns:
    owner-or-place:
      name: Описание через владельца или место
      shape:
        - … , чей S V
        - … , где S V
      notes: whose-with(чей) possessive-agrees where-clause-with(где)
      forms:
        - чей роман, чья дочь, чьё имя, чьи рейсы
        - автор, чей роман = автор, роман которого
    extra-information:
      name: Попутные сведения
      shape:
        - S , который V , V O
        - S , … , V O
      notes: extra-information relative-word-form relative-by-verb-form(пустовавшая)
      forms: мельница, которая пустовала = мельница, пустовавшая
  sentences:
    owner-or-place.1:
      say: E у=at:у меня=i | V есть=exist:есть>have | S коллега=colleague , | S2 чья=whose-link@whose-with(чья) дочь=daughter | V2 играет=play-music | O2 на=on виолончели=cello .
      clauses: 2=in-S
      also: (E V) S , S2 (V2 O2)
      not: чья > чей / чью @possessive-agrees / которая @whose-with(чья)
    owner-or-place.2:
      say: S это=this:это | C [ тот_самый=that:тот_самый ] домик=cottage , | P2 где=where-link@where-clause-with(где) | S2 мы=we | V2 провели=spend-time:провести | M2 вместе=together | O2 [ наше=our ] первое=first лето=summer .
      clauses: 2=in-C
      also: S C , P2 S2 (V2 M2 O2)
      not: где > куда @word-for-this-sense(где,куда) / который / что @where-clause-with(где)
    owner-or-place.3:
      say: S пассажиры=passenger , | S2 чьи=whose-link@whose-with(чьи) рейсы=flight | V2 [ были=be ] отменены=cancel:отменить+PASSIVE , | V получат=receive:получить | O компенсацию=compensation .
      clauses: 2=in-S
      also:
        - O V S , S2 V2
        - S , S2 V2 , O V
    owner-or-place.4:
      say: S [ вы=you:вы+POLITE ] | V [ не=SOFTENER ] знаете=know | O место=place , | P2 где=where-link@where-clause-with(где) | V2 можно=can:можно | V2b взять=take:взять>rent-verb | M2 напрокат=rent-verb:напрокат | O2 скутер=scooter ?
      clauses: 2=in-O
      also:
        - (S V) O , P2 V2 (V2b M2 O2)
        - S V O , P2 O2 V2 V2b M2
    owner-or-place.5:
      say: S Лео=leo | V взял_интервью=interview-verb:взять_интервью | O у=from:у писателя=writer>author , | S2 чей=whose-link@whose-with(чей) первый=first роман=novel | V2 стал=become:стать | C2 бестселлером=bestseller .
      clauses: 2=in-O
      also:
        - S V O , S2 C2 V2
        - O , S2 V2 C2 , S V
      not: чей > чьего / чья @possessive-agrees / который @whose-with(чей)
    extra-information.1:
      say: S мой=my сосед=neighbor , | C2@relative-after-noun инженер=engineer@extra-information на_пенсии=retired , | V починил=repair:починить | O мой=my телескоп=telescope .
      clauses: 2=in-S
      also:
        - O V S , C2
        - S , C2 , O V
        - C2 , S , V O
        - сосед, инженер на пенсии, починил мой телескоп.
    extra-information.2:
      say: S старая=old мельница=mill , | V2@relative-after-noun пустовавшая=empty:пустовать+PARTICIPLE@relative-by-verb-form(пустовавшая) | T2 десятилетиями=decade , | T теперь=now:теперь | V стала=become:стать>be | C музеем=museum .
      clauses: 2=in-S
      also:
        - S , (V2 T2) , (T V) C
        - T S , (V2 T2) , V C
        - (V2 T2) S (T V) C
        - T (V2 T2) S V C
      not: пустовавшая > пустовавший / пустовавшую @adjective-agrees / которая пустовавшая @word-not-needed(которая)
    extra-information.3:
      say: S госпожа_Новак=ms-novak , | S2 которая=RELATIVE@extra-information | T2 редко=seldom | O2 кого-либо=anyone:кто-либо | V2 хвалит=praise , | V назвала=call-name:назвать | O мой=my эскиз=sketch | C@complement-after-object шедевром=masterpiece .
      clauses: 2=in-S
      also:
        - S , S2 (T2 (O2 V2) / V2 O2 T2) , (V (O C) / O V C)
        - O S , S2 T2 O2 V2 , V C
      not: которая > которую / который @relative-word-form / кто @relative-with(который)
    extra-information.4:
      say: S эта=this ткань=fabric , | O2 которую=RELATIVE+ACCUSATIVE@extra-information | S2 я=i | V2 купил=buy:купить | P2 в=in Индии=india , | V [ была=be ] окрашена=dye:окрасить+PASSIVE | M вручную=hand:вручную+by .
      clauses: 2=in-S
      also:
        - S , O2 S2 (V2 P2) , (V M)
        - эта ткань, которую я купил в Индии, была вручную окрашена.
      not: которую > которая / который / которой @relative-word-form
    extra-information.5:
      say: S Лео=leo | T часто=often | V возвращается=return | P в=to:в Каир=cairo , | P2 где=where-link@extra-information | S2 [ он=he ] | T2 когда-то=once-formerly | V2 изучал=study | O2 журналистику=journalism .
      clauses: 2=in-P
      also:
        - (S T) V P , P2 (S2 (T2 (V2 O2) / V2 (T2 O2)) / T2 S2 V2 O2)
        - P , P2 (S2 T2) V2 O2 , S (T V)
    story.1:
      say: S Мия=mia , | S2 которая=RELATIVE | V2 обожает=adore | O2 старые=old книги=book , | P на=at:на рынке=market | V находит=find | Pb в=in одной=one из=from>of них=they | O фотографию=photo .
      clauses: 2=in-S
    story.2:
      say: P на=on ней=it:она | V изображена=portray:изобразить+PASSIVE>show | S молодая=young женщина=woman | Pb на=on крыльце=porch дома=house+of , | P2 где=where-link | V2 живёт=live | S2@new-subject-last господин_Силва=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Мия=mia | V приносит=bring | O фотографию=photo | R господину_Силве=mr-silva , | S2 который=RELATIVE | M2 молча=silently>silence | V2 глядит=gaze | O2 на=at:на неё=it:она .
      clauses: 2=in-R
    story.4:
      say: S это=this:это | C моя=my жена=wife , | O2 чью=whose-link любимую=favorite книгу=book | S2 я=i | R2 кому-то=someone | V2 одолжил=lend:одолжить | T2 сорок=forty лет=year назад=ago .
      clauses: 2=in-C
    story.5:
      say: T на=on следующее=next утро=morning | S он=he | V находит=find | P у=at:у себя=self>his на=on крыльце=porch | O ту_самую=that:тот_самый книгу=book | M с=with запиской=note от=from:от Мии=mia .
  questions:
    - Что когда-то случилось с книгой? | Господин Силва дал её кому-то почитать. | Его жена её продала. | Её украл вор.
    - Что господин Силва находит на следующее утро? | Любимую книгу жены. | Ещё одну фотографию. | Старое письмо.

decisions:
  title: Решения
  patterns:
    action-left-out:
      name: Вместо действия или без него
      shape:
        - вместо того чтобы V , S V
        - S V , не V+в
      notes: instead-with(вместо_того_чтобы) without-doing-with(не_читая) shared-subject
      forms:
        - читать → не читая
        - посоветоваться → не посоветовавшись
    preferring-an-action:
      name: Что вы предпочитаете делать
      shape:
        - S лучше V , чем V
        - S предпочитает V , а не V
      notes: preference-with(лучше) preference-with(скорее) preference-with(предпочитать)
  sentences:
    action-left-out.1:
      say: L2 вместо_того_чтобы=instead-of:вместо_того_чтобы@instead-with(вместо_того_чтобы) | V2 покупать=buy | O2 новый=new ноутбук=laptop , | S я=i | V починила=repair:починить | O старый=old .
      also:
        - L2 (V2 O2) , S (V O)
        - S (V O) , L2 V2 O2
        - S , L2 V2 O2 , V O
        - я починила старый ноутбук, вместо того чтобы покупать новый.
        - вместо того чтобы покупать новый, я починила старый ноутбук.
      not: покупать > покупая / покупка / покупаю @verb-form-after(вместо_того_чтобы,INFINITIVE)
    action-left-out.2:
      say: S он=he | V подписал=sign:подписать | O договор_аренды=lease , | V2 не=not>without посоветовавшись=consult:посоветоваться+CONVERB@without-doing-with(не_посоветовавшись) | M2 с=with юристом=lawyer .
      also:
        - (S (V O) / O S V) , (V2 M2)
        - V2 M2 , S (V O)
        - S , V2 M2 , V O
      not: не посоветовавшись > без посоветовавшись / без посоветоваться @without-doing-with(не_посоветовавшись) / не посоветоваться @form-needed(CONVERB)
    action-left-out.3:
      say: E нам=we | V следует=should | Vb сотрудничать=cooperate , | L2 вместо_того_чтобы=instead-of:вместо_того_чтобы@instead-with(вместо_того_чтобы) | V2 винить=blame | O2 друг_друга=each-other .
      also:
        - E V Vb , L2 (V2 O2)
        - L2 (V2 O2) , E V Vb
        - E , L2 V2 O2 , V Vb
    action-left-out.4:
      say: S [ ты=you ] | V можешь=can | Vb понять=understand:понять | O этот=this фильм=movie , | V2 не=not>without читая=read+CONVERB@without-doing-with(не_читая) | O2 субтитры=subtitle ?
      also:
        - (S V) (Vb O) , V2 O2
        - V2 O2 , S V Vb O
        - S V , V2 O2 , Vb O
        - O S V Vb , V2 O2
      not: не читая > без читая / без читать @without-doing-with(не_читая) / не читающий @form-needed(CONVERB)
    action-left-out.5:
      say: L2 вместо_того_чтобы=instead-of:вместо_того_чтобы@instead-with(вместо_того_чтобы) | V2 продать=sell:продать | O2 пианино=piano , | S они=they | V подарили=donate:подарить | O его=it:оно | R школе=school+to .
      also:
        - L2 V2 O2 , S (V O) R
        - S (V O2 R) , L2 (V2 O)
        - S , L2 V2 O2 , V O R
        - L2 (V2 O) , S V (O2 R)
    preferring-an-action.1:
      say: S [ я=i ] | M лучше=good+COMPARATIVE>prefer@preference-with(лучше) | V пойду=go:пойти>walk | Mb пешком=walk:пешком , | L2 чем=than | V2 поеду=take-transport:поехать | P2 в=in переполненном=crowded автобусе=bus .
      also:
        - (S M) (V Mb) , L2 (V2 P2)
        - S V M Mb , L2 V2 P2
      not: чем > что / как / от @fixed-pair(лучше,чем)
    preferring-an-action.2:
      say: S [ ты=you ] | V предпочитаешь=prefer@preference-with(предпочитать) | Vb резать=chop:резать | O лук=onion | L2 или=or | V2 чистить=peel | O2 картошку=potato ?
      clauses: 2=main
      also:
        - S V (Vb O) L2 (V2 O2)
        - S V (V2 O2) L2 (Vb O)
    preferring-an-action.3:
      say: S многие=many:многие сотрудники=employee | V предпочитают=prefer@preference-with(предпочитать) | Vb работать=work | P дома=home:дома+at , | L2 а=but-rather>than не=not>than | V2 ездить_на_работу=commute | T2 каждый=every день=day .
      clauses: 2=main
      also:
        - S V (Vb P) , L2 (V2 T2)
        - многие сотрудники предпочитают не ездить на работу каждый день, а работать дома.
        - многие сотрудники предпочитают не ездить на работу каждый день, а дома работать.
      not: работать > работают / работая / работали @verb-form-after(предпочитать,INFINITIVE)
    preferring-an-action.4:
      say: S мы=we | M скорее=soon+COMPARATIVE>prefer@preference-with(скорее) | V потеряем=lose:потерять | O деньги=money , | L2 чем=than | V2 обманем=deceive:обмануть | O2 [ своих=our:свой ] клиентов=client .
      also: (S M) (V O) , L2 (V2 O2)
      not: чем > что / как / тем @fixed-pair(скорее,чем)
    preferring-an-action.5:
      say: S Сара=sara | V предпочитает=prefer@preference-with(предпочитать) | Vb решать=solve | O проблемы=problem , | L2 а=but-rather>than не=not>than | V2 жаловаться=complain | O2 [ на=on>about них=they ] .
      clauses: 2=main
      also:
        - S V (Vb O) , L2 (V2 O2)
        - O S V Vb , L2 V2 O2
        - Сара предпочитает не жаловаться, а решать проблемы.
    story.1:
      say: S престижная=prestigious больница=hospital в=in Канаде=canada | V предлагает=offer | R Саре=sara | O высокооплачиваемую=well-paid должность=job:должность директора=director .
    story.2:
      say: L2 вместо_того_чтобы=instead-of:вместо_того_чтобы | V2 праздновать=celebrate , | S она=she | V подметает=sweep | O террасу=terrace , | V3 не=not>without говоря=say:говорить+CONVERB | O3 ни=none:ни слова=word .
    story.3:
      say: X честно_говоря=frankly:честно_говоря , | S я=i | M лучше=good+COMPARATIVE>prefer | V буду=FUTURE | Vb лечить=treat-medically | O пациентов=patient , | L2 чем=than | T2 весь=all:весь день=day | V2@verb-after-linker сидеть=sit | P2 на=on>in совещаниях=meeting .
    story.4:
      say: L тогда=then:тогда | V давай=IMPERATIVE@suggestion-with(давай) останемся=stay:остаться+we | P в=in городе=town , | P2 где=where-link | S2 ты=you | C2 счастлива=happy .
      clauses: 2=in-P
    story.5:
      say: S Сара=sara | V вздыхает=sigh>relieved | M с_облегчением=relieved:с_облегчением , | L2 а=and:а | S2 Омар=omar | V2 признаётся=confess , | L3 что=that-clause | X3 всё_равно=anyway | V3 потерял=lose:потерять | O3 их=their паспорта=passport .
      clauses: 2=main 3=O2
  questions:
    - Почему Сара не хочет эту должность? | Ей больше нравится лечить пациентов. | Там низкая зарплата. | В Канаде слишком холодно.
    - В чём признаётся Омар? | Он потерял паспорта. | Он купил билеты. | Он боится летать.

in-a-meeting:
  title: На совещании
  patterns:
    said-or-believed:
      name: Что говорят и что считают
      shape:
        - говорят , что S V
        - считается , что S V
      notes: hearsay-with(говорят) hearsay-with(считается) that-clause-with(что)
      forms:
        - считать → считается
        - ожидать → ожидается
        - сообщать → сообщается
    recommending-and-insisting:
      name: Рекомендации и требования
      shape:
        - S рекомендует R V
        - S требует , чтобы S V+л
      notes: verb-form-after(рекомендовать,INFINITIVE) ask-someone-with(чтобы) verb-form-after(чтобы,PAST)
  sentences:
    said-or-believed.1:
      say: V говорят=say:говорить+IMPERSONAL@hearsay-with(говорят) , | L2 [ что=that-clause ] | S2 новый=new директор=director | C2 очень=very требовательна=demanding .
      clauses: 2=O
      also:
        - новый директор, говорят, очень требовательна.
        - новый директор очень требовательна, говорят.
      not: говорят > говорить / говорятся / говоря @hearsay-with(говорят)
    said-or-believed.2:
      say: V ожидается=expect:ожидаться+PASSIVE@hearsay-with(ожидается) , | L2 что=that-clause | T2 в=in следующем=next году=year | S2 наша=our прибыль=profit | M2 значительно=significantly | V2 вырастет=rise:вырасти .
      clauses: 2=S
      also:
        - V , L2 ((S2 T2) (M2 V2) / S2 (M2 V2) T2 / S2 V2 T2 M2 / T2 M2 V2 S2)
        - T2 V , L2 S2 (M2 V2)
      not: ожидается > ожидает / ожидаются / ожидать @hearsay-with(ожидается)
    said-or-believed.3:
      say: V считается=believe:считаться+PASSIVE@hearsay-with(считается) , | L2 что=that-clause | C2@topic-first причиной=reason>cause пожара=fire-blaze | V2 стал=become:стать>cause | S2@new-subject-last неисправный=faulty кабель=cable .
      clauses: 2=S
      also: V , L2 S2 V2 C2
    said-or-believed.4:
      say: V сообщается=report-verb:сообщаться+PASSIVE@hearsay-with(сообщается) , | L2 что=that-clause | S2 две=two корпорации=corporation | V2 планируют=plan-verb | O2 слияние=merger .
      clauses: 2=S
      also: V , L2 (S2 (V2 O2) / O2 (S2 V2))
      not: сообщается > сообщаются / сообщать / сообщая @hearsay-with(сообщается)
    said-or-believed.5:
      say: X@comment-first по_оценкам=estimate:по_оценкам@hearsay-with(по_оценкам) , | S проект=project | V займёт=take-time:занять | T десять=ten>decade лет=year>decade .
      also:
        - S , X , V T
        - S V , X , T
        - S V T , X
        - по оценкам, проект займёт лет десять.
    recommending-and-insisting.1:
      say: S [ я=i ] | V рекомендую=recommend@advice-with(рекомендовать) | R [ вам=you:вы+DATIVE ] | Vb сделать=make:сделать | O резервную_копию=backup данных=data+of .
      also: S (V R) (Vb O)
      not: сделать > сделаете / сделали / делаете @verb-form-after(рекомендовать,INFINITIVE)
    recommending-and-insisting.2:
      say: S госпожа_Новак=ms-novak | V настаивает=insist [ на=on том=that ] , | L2 чтобы=so-that>that-clause@ask-someone-with(чтобы) | S2 каждый=every сотрудник=employee | V2 был=be+PAST@demand-takes-form(PAST) | C2 пунктуален=punctual .
      clauses: 2=O
      also: S V , L2 (S2 C2 V2 / C2 V2 S2)
      not: был > будет / быть / есть @verb-form-after(чтобы,PAST)
    recommending-and-insisting.3:
      say: S [ я=i ] | V предлагаю=suggest@suggestion-with(предлагаю) | Vb отложить=postpone:отложить | O рекламную=advertising:рекламный кампанию=campaign | T до=until весны=spring .
      also:
        - S V (Vb O T)
        - O S V Vb T
    recommending-and-insisting.4:
      say: S рабочие=worker | V потребовали=demand:потребовать , | L2 чтобы=so-that>that-clause@ask-someone-with(чтобы) | S2 компания=company | V2 повысила=raise:повысить+PAST | R2 [ им=they>their ] | O2 зарплату=wage .
      clauses: 2=O
      also: S V , L2 S2 ((V2 R2) O2 / (R2 O2) V2)
      not: повысила > повысит / повысить / повышает @verb-form-after(чтобы,PAST)
    recommending-and-insisting.5:
      say: S [ вы=you:вы+POLITE ] | V рекомендуете=recommend@advice-with(рекомендовать) | R [ мне=i+DATIVE ] | Vb поискать=look-for:поискать | O другого=other поставщика=supplier ?
      also:
        - S (V R) (Vb O)
        - V S R Vb O
    story.1:
      say: V говорят=say:говорить+IMPERSONAL , | L2 что=that-clause | S2 новый=new клиент=client , | S2b@aside-after-phrase богатый=wealthy банкир=banker , | V2 терпеть_не_может=hate:терпеть_не_мочь | V2b ждать=wait .
      clauses: 2=O
    story.2:
      say: S я=i | V настаиваю=insist , | L2 чтобы=so-that>that-clause | T2 завтра=tomorrow | S2 вы=you:вы | V2 были=be | P2 здесь=here | T2b ровно=precisely:ровно в=at девять=nine часов=oclock .
      clauses: 2=O
    story.3:
      say: S Мия=mia | V опаздывает=late:опаздывать>arrive+late-adv | T на=by:на двадцать=twenty минут=minute | L2 и=and , | M2 нервничая=nervously:нервничать+CONVERB , | V2 входит=enter | P2 в=into пустую=empty переговорную=conference-room .
      clauses: 2=main
    story.4:
      say: S мы=we | V потеряли=lose:потерять | O клиента=client | M из-за=because-of меня=i ?
    story.5:
      say: O его=he | V ждут=wait+IMPERSONAL>expect | T к=at:к десяти=ten , | L2 но=but | S2 я=i | V2 сказала=say | T2 « в=at девять=nine » , | L3 потому_что=because | M3 хорошо=well | O3 вас=you:вы | V3 знаю=know .
      clauses: 2=main 3=under-2
  questions:
    - На сколько опаздывает Мия? | На двадцать минут. | На пять минут. | На час.
    - Почему клиента нет на месте? | Встреча начнётся позже. | Он уже ушёл. | Он опоздал на поезд.

two-sides:
  title: Две стороны
  patterns:
    contrasting-facts:
      name: Сопоставление двух фактов
      shape:
        - S V , а S V
        - S V , тогда как S V
      notes: whereas-with(а) whereas-with(тогда_как) parallel-halves
    despite-obstacles:
      name: Вопреки препятствиям
      shape:
        - несмотря на … , S V
        - S V , даже если S V
      notes: despite-with(несмотря_на) preposition-takes-case(несмотря_на,ACCUSATIVE) even-if-with(даже_если)
  sentences:
    contrasting-facts.1:
      say: S Омар=omar — | C оптимист=optimist , | L2 а=whereas:а@whereas-with(а) | S2 его=his жена=wife — | C2 пессимистка=pessimist:пессимистка .
      clauses: 2=main
      also: Омар — оптимист, а жена его — пессимистка.
      not: а > чем / чтобы / вместо @whereas-with(а)
    contrasting-facts.2:
      say: E мне=i | V нравится=like | S современная=contemporary архитектура=architecture , | L2 а=whereas:а@whereas-with(а) | S2 [ мой=my ] старший_брат=older-brother | V2 предпочитает=prefer | O2 средневековые=medieval замки=castle .
      clauses: 2=main
      also: S2 V2 O2 , L2 E V S
    contrasting-facts.3:
      say: S городское=urban население=population | V растёт=grow , | L2 тогда_как=whereas@whereas-with(тогда_как) | S2 сельское=rural | V2 сокращается=shrink .
      also:
        - L2 S V , S2 V2
        - сельское население сокращается, тогда как городское растёт.
        - тогда как сельское население сокращается, городское растёт.
        - городское растёт, тогда как сельское население сокращается.
      not: тогда_как > во_время / вместо / чем @whereas-with(тогда_как)
    contrasting-facts.4:
      say: E у=at:у>have тебя=you | S фиксированная=fixed зарплата=salary , | L2 а=whereas:а@whereas-with(а) | S2 мой=my доход=income | V2 меняется=change-intransitive | T2 каждый=every месяц=month .
      clauses: 2=main
      also:
        - E S , L2 S2 (V2 T2)
        - S2 (V2 T2) , L2 E S
        - у тебя зарплата фиксированная, а мой доход меняется каждый месяц.
        - у тебя зарплата фиксированная, а мой доход каждый месяц меняется.
    contrasting-facts.5:
      say: S совы=owl | T обычно=usually | V охотятся=hunt | Tb ночью=night+at , | L2 а=whereas:а@whereas-with(а) | S2 орлы=eagle — | T2 днём=daytime:днём+in .
      clauses: 2=main
      also:
        - (S (V T) / T (S V)) Tb , L2 S2 — T2
        - (S2 (V T) / T (S2 V)) T2 , L2 S — Tb
        - Tb T V S , L2 T2 — S2
      not: а > чем / во_время / вместо @whereas-with(а)
      notes: repeat-left-out
    despite-obstacles.1:
      say: M@manner-first несмотря_на=despite@despite-with(несмотря_на) сильный=heavy-intense дождь=rain , | S она=she | V пробежала=run:пробежать>finish | O свой=her:свой первый=first марафон=marathon .
      also:
        - (S (V O) / O S V) , M
        - M , (S (V O) / O S V)
        - S , M , V O
      not: несмотря_на сильный дождь > несмотря сильный дождь @despite-with(несмотря_на) / несмотря_на сильного дождя / несмотря_на сильном дожде @preposition-takes-case(несмотря_на,ACCUSATIVE)
    despite-obstacles.2:
      say: S [ я=i ] | V продолжу=continue:продолжить | Vb писать=write , | L2 даже_если=even-if@even-if-with(даже_если) | S2 никто=nobody | V2 не=not опубликует=publish:опубликовать | O2 мой=my роман=novel .
      also:
        - S V Vb , L2 (S2 (V2 O2) / O2 (S2 V2))
        - L2 (S2 (V2 O2) / O2 (S2 V2)) , S V Vb
    despite-obstacles.3:
      say: M@manner-first несмотря_на=despite@despite-with(несмотря_на) скромную=modest-small пенсию=pension , | S он=he | T всегда=always | Mb щедро=generously | V помогает=help | R соседям=neighbor .
      also:
        - M , S (T (Mb V R) / R T (Mb V))
        - S (T (Mb V R) / R T (Mb V)) , M
        - S , M , T (Mb V R)
        - M , R S T (Mb V)
      not: скромную пенсию > скромная пенсия / скромной пенсии / скромной пенсией @preposition-takes-case(несмотря_на,ACCUSATIVE)
    despite-obstacles.4:
      say: S вы=you-plural | V должны=must | Vb соблюдать=obey:соблюдать | O правила=rule , | L2 даже_если=even-if@even-if-with(даже_если) | S2 они=they | V2 кажутся=seem | C2 абсурдными=absurd .
      also:
        - (S ((V-Vb O) / V-O-Vb) / O S V Vb / Vb O S V) , L2 S2 (V2 C2)
        - L2 S2 V2 C2 , S V Vb O
      not: даже_если > несмотря_на @word-for-this-sense(даже_если,несмотря_на) / вопреки / несмотря @even-if-with(даже_если)
    despite-obstacles.5:
      say: M@manner-first несмотря_на=despite@despite-with(несмотря_на) несколько=several неудач=setback , | S мы=we | T по-прежнему=still:по-прежнему | V верим=believe>optimistic | O в=in>about благополучный=good:благополучный исход=outcome .
      also:
        - M , S (T (V O) / O T V)
        - S (T (V O) / O T V) , M
        - S , M , T V O
        - S T , M , V O
    story.1:
      say: S Нина=nina | V хочет=want | Vb смотреть=watch | O на=at:на звёзды=star , | L2 а=whereas:а | S2 Лео=leo | V2 хочет=want | V2b остаться=stay:остаться | P2 у=next-to:у камина=fireplace .
      clauses: 2=main
    story.2:
      say: S я=i | V пойду=go:пойти | P на=on>up холм=hill , | L2 даже_если=even-if | V2 придётся=must:прийтись | V2b идти=go | M2 одной=alone .
    story.3:
      say: M@manner-first несмотря_на=despite ледяной=icy ветер=wind , | S Лео=leo | V несёт=carry | O её=her телескоп=telescope | L2 и=and | T2 постоянно=constantly | V2 ворчит=grumble .
      clauses: 2=main
    story.4:
      say: P на=at:на вершине=summit>top | S он=he | V смотрит=look | Pb в=in>through телескоп=telescope | L2 и=and | V2 ахает=gasp | M2 от=from:от>in изумления=amazement .
      clauses: 2=main
    story.5:
      say: T через=later:через два=two часа=hour | S Нина=nina | M отчаянно=desperately | V хочет=want | P домой=home:домой , | L2 а=whereas:а | S2 Лео=leo | V2 отказывается=refuse | V2b уходить=leave .
      clauses: 2=main
  questions:
    - Что делает Лео по дороге наверх? | Несёт телескоп. | Поёт песню. | Фотографирует.
    - Кто в конце хочет домой? | Нина. | Лео. | Они оба.
