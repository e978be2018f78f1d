imagining:
  title: Уява
  patterns:
    unreal-condition:
      name: Якби все було інакше
      shape: якби S V , S V б
      notes: unreal-condition-with(якби) unreal-result-with(б) past-form-for-unreal
      forms:
        - якщо маю → якби мала
        - вивчу → вивчила б, вивчив би
    making-wishes:
      name: Бажання
      shape:
        - якби ж S V !
        - S хотів би , щоб S V
      notes: wish-with(якби_ж) wish-with(хотів_би) past-form-for-unreal
      forms:
        - я маю → якби ж я мав
        - ти бачиш → ми хотіли б, щоб ти побачив
  sentences:
    unreal-condition.1:
      say: L2 якби=if:якби@unreal-condition-with(якби) | S2 я=i | V2 мала=have+PAST | O2 більше=more часу=time , | L [ то=then:то ] | V вивчила=learn:вивчити б=CONDITIONAL@unreal-result-with(б) | O ще=more:ще>other одну=one мову=language .
      also:
        - L2 (S2 V2) O2 , L (V O) / S2 V O , L2 V2 O2 / L2 V2 O2 , L S2 V O
        - я б вивчила ще одну мову, якби мала більше часу.
        - якби мала більше часу, то я б вивчила ще одну мову.
        - V O , L2 S2 V2 O2
        - L2 V2 O2 , L V O / V O , L2 V2 O2 ~S2
      not: вивчила б > вивчила @word-needed(б) / вивчу б / вивчити б @past-form-for-unreal
    unreal-condition.2:
      say: O що=what | X@clitic-second б=CONDITIONAL@unreal-result-with(б) | S ти=you | V робив=do+PAST , | L2 якби=if:якби@unreal-condition-with(якби) | V2 був=be+PAST | C2 мільйонером=millionaire+INSTRUMENTAL ?
      also:
        - (O X S V / O S X V / S O X V / S X O V) , L2 (V2 C2) / L2 V2 C2 , O (X S) V / L2 S V2 C2 , O X V / O X V , L2 S V2 C2
        - O X V , L2 V2 C2 / L2 V2 C2 , O X V ~S
      not: був > є / будеш / бути @verb-form-after(якби,PAST)
    unreal-condition.3:
      say: L2 якби=if:якби@unreal-condition-with(якби) | S2 [ наші=our ] зарплати=salary | V2 були=be+PAST | C2 вищі=high+COMPARATIVE , | S ми=we | V купили=buy+PAST | X б=CONDITIONAL | O більшу=big+COMPARATIVE квартиру=apartment .
      also:
        - L2 (S2 V2 C2) , S (V X) O / S (V X) O , L2 S2 V2 C2
        - L2 S2 V2 C2 , V X O / V X O , L2 S2 V2 C2 ~S
    unreal-condition.4:
      say: S велосипедисти=cyclist | V почувалися=feel:почуватися+PAST | X б=CONDITIONAL | M безпечніше=safe:безпечно+COMPARATIVE , | L2 якби=if:якби@unreal-condition-with(якби) | S2 цей=this тунель=tunnel | V2 мав=have+PAST | O2 краще=good+COMPARATIVE освітлення=lighting .
      also:
        - S (V X M / X V M / M V X) , L2 S2 V2 O2 / L2 S2 V2 O2 , S (V X M / X V M / M V X)
        - S X M V , L2 S2 V2 O2 / S , L2 S2 V2 O2 , V X M
    unreal-condition.5:
      say: L2 якби=if:якби@unreal-condition-with(якби) | V2 зникли=disappear+PAST | S2 бджоли=bee , | S багато=many видів=species рослин=plant | V не=not вижило=survive+PAST | X б=CONDITIONAL .
      also: L2 (V2 S2) , (S V-X) / S V X , L2 (V2 S2) / S , L2 (V2 S2) , V X
      not: зникли > зникнуть / зникають / зникнути @verb-form-after(якби,PAST)
    making-wishes.1:
      say: L@particle-first(якби_ж) якби=if:якби>wish@wish-with(якби_ж) [ ж=EMPHASIS ] | S я=i | V мав=have+PAST | O більше=more енергії=energy | T вранці=in+morning !
      also: L (S V) (T O) / L (S T) V O
      not: мав > маю / матиму @verb-form-after(якби,PAST) / мала @form-matches-speaker
    making-wishes.2:
      say: L@particle-first(якби_ж) якби=if:якби>wish@wish-with(якби_ж) [ ж=EMPHASIS ] | S [ моя=my ] сусідка_по_кімнаті=roommate:сусідка_по_кімнаті | V не=not хропла=snore+PAST | M так=so-degree голосно=loudly !
      also: L S M V
      not: хропла > хропе / хропти / хропітиме @verb-form-after(якби,PAST)
    making-wishes.3:
      say: S Сара=sara | V хотіла=wish+PAST@wish-with(хотіла_б) | X б=CONDITIONAL , | L2 щоб=so-that>that-clause | S2 [ її=her ] графік=schedule | P2 у=in>at лікарні=hospital | V2 був=be+PAST | C2 гнучкішим=flexible+COMPARATIVE .
      clauses: 2=O
      also: S (V X) , L2 (S2 P2) (V2 C2) / S (V X) , L2 S2 V2 C2 P2
      not: був > є / буде / бути @verb-form-after(щоб,PAST)
    making-wishes.4:
      say: S ми=we | V хотіли=wish+PAST@wish-with(хотіли_б) | X б=CONDITIONAL , | L2 щоб=so-that>that-clause | S2 ти=you | V2 побачив=see:побачити+PAST | O2 цю=this веселку=rainbow | M2 [ разом=together ] з=with нами=we .
      clauses: 2=O
      also:
        - S (V X) , L2 S2 (V2 O2 M2)
        - V X , L2 S2 (V2 O2 M2) ~S
    making-wishes.5:
      say: E вам=you:ви+DATIVE | T ніколи=never>ever | V не=not хочеться=wish:хотітися@wish-with(хочеться) | Vb жити=live | P в=in тихому=quiet передмісті=suburb ?
      also: (E T V) (Vb P)
    story.1:
      say: C утомлений=tired і=and похмурий=gloomy , | S Том=tom | V чистить=peel | O картоплю=potato | P на=on>in своїй=his:свій жаркій=hot:жаркий кухні=kitchen .
    story.2:
      say: L@particle-first(якби_ж) якби=if:якби>wish ж=EMPHASIS | S я=i | V мав=have+PAST | O яхту=yacht | M замість=instead-of ресторану=restaurant !
    story.3:
      say: L2 якби=if:якби | S2 ти=you | V2 мав=have+PAST | O2 яхту=yacht , | O що=what | X б=CONDITIONAL | S ти=you | V робив=do+PAST | T цілий=whole:цілий>all день=day ?
    story.4:
      say: S я=i | V поплив=sail+PAST | X би=CONDITIONAL | P на=to:на острів=island | L2 і=and | V2 варив=cook:варити+PAST | X2 би=CONDITIONAL | R2 селянам=villager+DATIVE | O2 рибну=fish:рибний юшку=stew:юшка .
      clauses: 2=main
    story.5:
      say: X вітаю=congratulations , | S ти=you | T щойно=just | V відкрив=open:відкрити+PAST | O ще=more:ще>other один=one ресторан=restaurant !
  questions:
    - Що робить Том, поки мріє? | Чистить картоплю. | Миє посуд. | Пече хліб.
    - Що Том робив би на острові? | Готував би для людей. | Спав би на пляжі. | Будував би дім.

regrets:
  title: Жаль за минулим
  patterns:
    unreal-past:
      name: Якби минуле було іншим
      shape: якби S V , S V б
      notes: unreal-past-with(якби) unreal-result-with(б) verb-form-after(якби,PAST)
      forms: не вийшла й не встигла → якби вийшла, то встигла б
    past-mistakes:
      name: Що треба було зробити
      shape:
        - E треба було V
        - E не варто було V
        - S мав V
      notes: should-have-with(треба_було) experiencer-case(DATIVE)
      forms:
        - треба → треба було
        - варто → варто було
        - слід → слід було
  sentences:
    unreal-past.1:
      say: L2 якби=if:якби@unreal-past-with(якби) | S2 я=i | V2 вийшла=leave+PAST | T2 раніше=early+COMPARATIVE , | L [ то=then:то ] | V встигла=catch-transport+PAST | X б=CONDITIONAL | O на=on потяг=train .
      also:
        - L2 (S2 (V2 T2) / V2 S2 T2) , L (V-X O) / S2 (V X) O , L2 (V2 T2) / L2 (V2 T2) , L S2 (V X) O
        - V X O , L2 S2 (V2 T2)
        - L2 (V2 T2) , L V X O / V X O , L2 (V2 T2) ~S2
      not: встигла б > встигла @word-needed(б) / встигну б / встигнути б @past-form-for-unreal
    unreal-past.2:
      say: L2 якби=if:якби@unreal-past-with(якби) | S2 ти=you | V2 дотримувався=follow:дотримуватися+PAST | O2 рецепта=recipe+GENITIVE , | S млинці=pancake | V не=not підгоріли=burn-intransitive+PAST | X б=CONDITIONAL .
      also:
        - L2 S2 (V2 O2) , S (V X) / S (V X) , L2 S2 (V2 O2)
        - S , L2 S2 V2 O2 , V X
      not: дотримувався > дотримуєшся / дотримаєшся / дотримуватися @verb-form-after(якби,PAST)
    unreal-past.3:
      say: S ми=we | V приїхали=arrive+PAST | X б=CONDITIONAL | T раніше=earlier>soon , | L2 якби=if:якби@unreal-past-with(якби) | V2 вибрали=choose+PAST | O2 інший=other маршрут=route .
      also:
        - S (V X T / X V T / X T V / T V X) , L2 (V2 O2) / L2 S V2 O2 , (V-X T) / L2 V2 O2 , S (V X) T
        - L2 S V2 O2 , T X V / V X T , L2 S V2 O2
        - V X T , L2 V2 O2 / L2 V2 O2 , V X T ~S
    unreal-past.4:
      say: L2 якби=if:якби@unreal-past-with(якби) | V2 не=not прилетів=come:прилетіти+PAST | S2 гелікоптер=helicopter , | S моряки=sailor | V потонули=drown+PAST | X б=CONDITIONAL .
      also:
        - L2 (V2 S2) , S (V X) / S (V X) , L2 (V2 S2)
        - якби не гелікоптер, моряки потонули б.
        - якби не гелікоптер, моряки б потонули.
        - S , L2 (V2 S2) , V X
      not: потонули б > потонули @word-needed(б) / потонуть б / потонути б @past-form-for-unreal
    unreal-past.5:
      say: Xb [ чи=QUESTION ] | V звільнилася=resign+PAST | X б=CONDITIONAL | S вона=she , | L2 якби=if:якби@unreal-past-with(якби) | S2 роботодавець=employer | V2 платив=pay:платити+PAST | R2 [ їй=she+DATIVE ] | M2 більше=more ?
      also: Xb (V X S / S V X / S X V) , L2 S2 (V2 R2 M2) / L2 S2 (V2 R2 M2) , Xb (V X S / S V X / S X V)
    past-mistakes.1:
      say: E [ мені=i+DATIVE ] | V треба=should:треба було=be+PAST@should-have-with(треба_було) | M уважніше=carefully:уважно+COMPARATIVE | Vb прочитати=read:прочитати | O договір=contract .
      also:
        - (E V) (M Vb O) / O E V (M Vb)
        - треба мені було уважніше прочитати договір.
        - треба мені було прочитати договір уважніше.
      not: було > був / була / були @should-have-with(треба_було)
    past-mistakes.2:
      say: E вам=you:ви+DATIVE | V слід=should:слід було=be+PAST@should-have-with(слід_було) | Vb порадитися=consult | O з=with лікарем=doctor , | L2 перш_ніж=before:перш_ніж | V2 приймати=take-medicine | O2 цей=this препарат=medication .
      also:
        - (E V) (Vb O) , L2 (V2 O2) / L2 V2 O2 , E V (Vb O)
        - E , L2 V2 O2 , V Vb O
    past-mistakes.3:
      say: E нам=we+DATIVE | V не=not варто=should було=be+PAST@should-have-with(не_варто_було) | Vb витрачати=spend+IMPERFECTIVE | O всі=all [ наші=our ] заощадження=savings | M на=on меблі=furniture .
      also:
        - (E V) (Vb O M)
        - O E V Vb M
      not: нам не варто було > ми не варто було @experiencer-case(DATIVE) / нам не варто були / нам не варті було @should-have-with(не_варто_було)
    past-mistakes.4:
      say: S виробник=manufacturer | V мав=have+PAST>should@should-have-with(мав) | Vb попередити=warn | O клієнтів=customer | Ob про=about несправні=faulty кабелі=cable .
      also: S V (Vb O Ob) / Ob S V Vb O
      not: мав попередити > мав попередив / мав попереджено @verb-form-after(мав,INFINITIVE) / мало попередити @verb-agrees-gender
    past-mistakes.5:
      say: X [ чи=QUESTION ] | V варто=should було=be+PAST@should-have-with(варто_було) | E [ мені=i+DATIVE ] | M спокійніше=calmly+COMPARATIVE | Vb відреагувати=respond | O на=on>to її=her критику=criticism ?
      also:
        - X (V E) (M Vb O)
        - чи варто мені було спокійніше відреагувати на її критику?
        - чи варто мені було відреагувати на її критику спокійніше?
    story.1:
      say: S пан_Сілва=mr-silva | V повертається=return:повертатися | P з=from довгої=long поїздки=trip | L2 й=and | V2 бачить=see>find , | L3 що=that-clause | S3 його=his сад=garden | C3 повний=full бур’янів=weed .
      clauses: 2=main 3=O2
    story.2:
      say: X вибачте=sorry , | E мені=i+DATIVE | V не=not слід=should:слід було=be+PAST | Vb занедбувати=neglect:занедбувати | O ваш=your:ваш сад=garden .
    story.3:
      say: T потім=then | S вони=they | V знаходять=find:знаходити>discover | P за=behind живоплотом=hedge | O величезний=enormous гарбуз=pumpkin .
    story.4:
      say: L2 якби=if:якби | S2 я=i | V2 був=be+PAST | P2 тут=here , | L то=then:то | V вирвав=remove:вирвати+PAST | X би=CONDITIONAL | O цю=this рослину=plant | M разом=together із=with бур’янами=weed .
    story.5:
      say: S гарбуз=pumpkin | V здобуває=win:здобувати | O приз=prize , | L2 і=and | T2 тепер=now:тепер | S2 Омар=omar | M2 гордо=proudly | V2 називає=call-name:називати | O2 себе=self | C2 садівником=gardener .
      clauses: 2=main
  questions:
    - Де росте гарбуз? | За живоплотом. | Біля хвіртки. | Під лавкою.
    - Чому гарбуз уцілів? | Омар занедбав сад. | Омар щодня його поливав. | Пан Сілва його накрив.

getting-things-done:
  title: Чужими руками
  patterns:
    having-things-done:
      name: Коли щось роблять для вас
      shape:
        - E V+ли O
        - S замовити O
      notes: have-done-with(мені_відремонтували) have-done-with(замовити) left-unsaid
      forms:
        - я відремонтував → мені відремонтували
        - ми пофарбуємо → нам пофарбують
        - надрукувати → замовити друк
    making-and-letting:
      name: Змусити чи дозволити
      shape:
        - S змусити O V
        - S дозволити R V
      notes: causative-with(змусити) permission-with(дозволити) verb-takes-case(дозволити,DATIVE)
      forms:
        - змусив мене, нас, доньку
        - дозволив мені, нам, доньці
  sentences:
    having-things-done.1:
      say: E мені=i+DATIVE | V відремонтували=repair+PAST+PLURAL@have-done-with(мені_відремонтували) | O ноутбук=laptop | P у=in>at майстерні=workshop>store біля=near ринку=market .
      also: E (V O P) / O (E V) P / O E P V / P (E V) O / P (E O) V / V E (O P)
      not: мені відремонтували > мене відремонтували / я відремонтували / мені відремонтувався @have-done-with(мені_відремонтували)
    having-things-done.2:
      say: T наступного=next тижня=week | E нам=we+DATIVE | V пофарбують=paint+FUTURE+PLURAL@have-done-with(нам_пофарбують) | O стелю=ceiling | P на=on кухні=kitchen .
      also: (T E) (V O P) / E V (T O-P) / E V P O T / (O P) E (V T)
      not: нам пофарбують > ми пофарбують / нас пофарбують / нам пофарбується @have-done-with(нам_пофарбують)
    having-things-done.3:
      say: P де=where | E [ мені=i+DATIVE ] | V можуть=can+PLURAL@have-done-with(мені_можуть_перекласти) | Vb перекласти=translate | O диплом=diploma | M англійською=english+INSTRUMENTAL ?
      also:
        - P (E V) (Vb O M) / P V Vb E O M
        - O P E V Vb M / P E O V Vb M
    having-things-done.4:
      say: T до=before:до зими=winter | E вам=you:ви+DATIVE | V варто=should | Vb замовити=order@have-done-with(замовити) | O чищення=clean-verb:чищення+VERBAL_NOUN димаря=chimney+GENITIVE .
      also:
        - E (T V) Vb O / E V Vb (O T) / V E (T Vb-O)
        - T V E Vb O / O E V Vb T
      not: димаря > димар / димарем / димарі @owner-case(GENITIVE)
    having-things-done.5:
      say: S пані_Новак=ms-novak | V замовила=order+PAST@have-done-with(замовити) | O друк=print:друк+VERBAL_NOUN нових=new брошур=brochure+GENITIVE | M для=for конференції=conference .
      also: (S M) V O / S V M O / O M (S V)
    making-and-letting.1:
      say: S клієнт=client | V змусив=make:змусити+CAUSATIVE@causative-with(змусити) | O нас=we+ACCUSATIVE | M тричі=three+time-occasion:тричі | Vb змінювати=change:змінювати | Ob дизайн=design .
      also:
        - S (V O) (M Vb Ob) / (S M) (V O) Vb Ob
        - S O M V Vb Ob
      not: нас > нам / ми / нами @verb-takes-case(змусити,ACCUSATIVE)
    making-and-letting.2:
      say: S [ моя=my ] господиня=landlady | V дозволяє=let@permission-with(дозволяти) | R [ мені=i+DATIVE ] | Vb тримати=keep-store | O велосипед=bicycle | P у=in підвалі=cellar .
      also: S (V R) (Vb O P) / O S V R Vb P / R S V Vb O P
      not: мені > мене / я / мною @verb-takes-case(дозволяти,DATIVE)
    making-and-letting.3:
      say: S ця=this мелодія=melody | T завжди=always | V змушує=make:змушувати+CAUSATIVE@causative-with(змушувати) | O мене=i | Vb згадувати=reminisce>think | Ob [ про=about ] дружину=wife .
      also: S (T V O) (Vb Ob) / T S V O Vb Ob
    making-and-letting.4:
      say: X [ будь_ласка=please ] , | V не=not дозволяй=let+IMPERATIVE@permission-with(дозволяти) | R [ своєму=your:свій ] собаці=dog+DATIVE | Vb жувати=chew | O килим=rug .
      also: (X , V R / V , X , R / V R , X ,) (Vb O) / V (R Vb-O) , X
      not: собаці жувати > собаку жувати @verb-takes-case(дозволяти,DATIVE) / собаці жує / собаці жував @verb-form-after(дозволяти,INFINITIVE)
    making-and-letting.5:
      say: T учора=yesterday | S Сара=sara та=and:та Омар=omar | V дозволили=let:дозволити+PAST@permission-with(дозволити) | R [ своїй=their:свій ] доньці=daughter+DATIVE | Vb прикрасити=decorate | O торт=cake .
      also:
        - (T S) (V R) (Vb O) / S V (T R) Vb O / S V R Vb O T
        - учора Омар та Сара дозволили своїй доньці прикрасити торт.
        - Омар та Сара учора дозволили своїй доньці прикрасити торт.
    story.1:
      say: T перед=before>for шкільним=school:шкільний концертом=concert | S Омар=omar | V віддає=give:віддавати | O свій=his:свій єдиний=only-adj костюм=suit | P у=to:у хімчистку=clean-verb:хімчистка .
    story.2:
      say: T перед=before виходом=leave:вихід | S він=he | V дозволяє=let | R доньці=daughter | Vb їсти=eat | O вишні=cherry | P в=at себе=self>his на=on колінах=lap .
    story.3:
      say: P на=on його=his піджаку=jacket | V@verb-before-new-subject з’являється=appear:з’являтися | S червона=red пляма=stain , | L2 і=and | S2 Сара=sara | V2 змушує=make:змушувати+CAUSATIVE | O2 його=he | V2b стояти=stand | M2 нерухомо=still-motionless:нерухомо .
      clauses: 2=main
    story.4:
      say: S вона=she | M спокійно=calmly | V пришпилює=pin-verb | P поверх=over:поверх плями=stain | O тюльпан=tulip .
    story.5:
      say: P на=on>at концерті=concert | S колеги=colleague | V кажуть=say:казати , | L2 що=that-clause | S2 він=he | T2 ще=yet ніколи=never | V2 не=not виглядав=look-seem+PAST | M2 так=so-degree елегантно=elegant:елегантно .
      clauses: 2=O
  questions:
    - Від чого з’являється пляма? | Від вишень. | Від томатного супу. | Від червоної фарби.
    - Як Сара розв’язує проблему? | Ховає пляму. | Пере піджак. | Позичає костюм.

cause-and-effect:
  title: Причина й наслідок
  patterns:
    degree-and-result:
      name: Настільки, що…
      shape:
        - S такий C , що S V
        - S V так M , що S V
      notes: degree-result-with(такий…що) word-for-this-sense(такий,так)
      forms:
        - такий солоний, така густа, такі довгі
        - так упевнено, так багато
    growing-together:
      name: Дві речі змінюються разом
      shape:
        - що M S V , то M S V
        - чим C S , тим C S
      notes: the-more-with(що,то) the-more-with(чим,тим) form-needed(COMPARATIVE)
      forms:
        - що більше, то краще
        - чим довше, тим дорожче
  sentences:
    degree-and-result.1:
      say: S суп=soup | V був=be+PAST | C такий=such>so-degree@degree-result-with(такий…що) солоний=salty , | L2 що=that-clause | S2 ніхто=nobody | V2 не=not міг=can+PAST | O2 [ його=it ] | V2b їсти=eat .
      also: (S V C / S C V / C V S) , L2 (S2 V2 O2 V2b / S2 V2 V2b O2 / S2 O2 V2 V2b / O2 S2 V2 V2b / S2 O2 V2b V2 / V2b O2 S2 V2 / O2 S2 V2b V2)
      not: такий солоний , що > така солоний , що @adjective-agrees / такий солоний , щоб / такий солоний , ніж @fixed-pair(такий,що)
    degree-and-result.2:
      say: S туман=fog | V був=be+PAST | C такий=such>so-degree@degree-result-with(такий…що) густий=dense , | L2 що=that-clause | S2 ми=we | V2 не=not бачили=see+PAST | O2 мосту=bridge+GENITIVE .
      also: (S V C) , L2 (S2 (V2 O2) / O2 S2 V2)
    degree-and-result.3:
      say: S вона=she | V говорила=speak+PAST | M так=so-degree@degree-result-with(так…що) упевнено=confidently , | L2 що=that-clause | S2 інвестори=investor | V2 вірили=believe+PAST | O2 кожному=every слову=word+DATIVE .
      also: (S V M) , L2 S2 (V2 O2)
      not: так > такий / така / таке @word-for-this-sense(так,такий)
    degree-and-result.4:
      say: S день=day | V був=be+PAST | C такий=such@degree-result-with(такий…що) виснажливий=exhausting , | L2 що=that-clause | S2 [ я=i ] | V2 заснула=fall-asleep+PAST | T2 за=at:за вечерею=dinner .
      also: (S V C) , L2 (S2 (V2 T2) / T2 S2 V2)
      not: що > щоб / ніж / чи @fixed-pair(такий,що)
    degree-and-result.5:
      say: V@verb-before-new-subject було=be+PAST>exist | S так=so-degree@degree-result-with(так…що) багато=many кандидатів=candidate , | L2 що=that-clause | S2 співбесіди=job-interview | V2 тривали=last-verb+PAST | T2 весь=all тиждень=week .
      also:
        - (V S) , L2 (S2 V2 T2)
        - кандидатів було так багато, що співбесіди тривали весь тиждень.
        - так багато було кандидатів, що співбесіди тривали весь тиждень.
    growing-together.1:
      say: M2@comparison-first що=LINKER@the-more-with(що,то) більше=more | S2 [ я=i ] | V2 тренуюся=practice-verb , | M@comparison-first то=LINKER впевненіше=confidently+COMPARATIVE | V@verb-after-focus говорю=speak+i .
      also:
        - M2 V2 , M (S2 V) / M2 V2 S2 , M V
        - що я більше тренуюся, то впевненіше говорю.
      not: впевненіше > впевнено / найвпевненіше @form-needed(COMPARATIVE) / впевненіша @form-needed(ADVERBIAL)
    growing-together.2:
      say: C2@comparison-first чим=LINKER@the-more-with(чим,тим) більший=big+COMPARATIVE | S2 кредит=loan , | C@comparison-first тим=LINKER вищі=high+COMPARATIVE | S щомісячні=monthly платежі=payment .
      also:
        - S C , C2 S2
        - чим кредит більший, тим вищі щомісячні платежі.
        - чим кредит більший, тим щомісячні платежі вищі.
      not: тим вищі > так вищі @fixed-pair(чим,тим) / тим високі / тим найвищі @form-needed(COMPARATIVE)
    growing-together.3:
      say: M2@comparison-first що=LINKER@the-more-with(що,то) більше=more | S2 [ ви=you:ви ] | V2 трете=rub | O2 очі=eye , | M@comparison-first то=LINKER більше=more | S [ вони=they ] | V свербітимуть=itch+FUTURE .
      also: M2 S2 (V2 O2) , M (S V)
    growing-together.4:
      say: O2@comparison-first чим=LINKER@the-more-with(чим,тим) менше=less пластику=plastic | S2 [ ми=we ] | V2 використовуємо=use:використовувати , | M@comparison-first тим=LINKER менше=less | V шкодимо=harm-verb+we | O довкіллю=environment+DATIVE .
      also:
        - O2 S2 V2 , M O V / O2 V2 , M S2 V O
        - чим менше ми використовуємо пластику, тим менше шкодимо довкіллю.
        - чим менше ми пластику використовуємо, тим менше шкодимо довкіллю.
        - чим менше використовуємо пластику, тим менше ми шкодимо довкіллю.
    growing-together.5:
      say: T2@comparison-first що=LINKER@the-more-with(що,то) довше=long-time+COMPARATIVE | V2 тривала=last-verb+PAST | S2 посуха=drought , | C@comparison-first то=LINKER дорожчою=expensive+COMPARATIVE | V ставала=become:ставати+PAST | S пшениця=wheat .
      also: T2 (V2 S2) , C (V S)
      not: довше > довго / найдовше / довга @form-needed(COMPARATIVE)
    story.1:
      say: S кішка=cat пана_Сілви=mr-silva | V залазить=climb | P на=on>up сосну=pine-tree | M так=so-degree високо=high-adv , | L2 що=that-clause | S2 ніхто=nobody | V2 не=not може=can | O2 її=it | V2b дістати=reach:дістати .
    story.2:
      say: M2@comparison-first що=LINKER голосніше=loudly+COMPARATIVE | V2 кричать=shout | S2 сусіди=neighbor , | M@comparison-first то=LINKER далі=far+COMPARATIVE | S вона=it | V повзе=crawl | P по=along:по гілці=branch .
    story.3:
      say: S Лео=leo | V залазить=climb | P на=on дерево=tree , | L2 але=but | M2 так=so-degree | V2 лякається=become+scared:лякатися , | L3 що=that-clause | V3 не=not може=can | V3b поворухнутися=move:поворухнутися .
      clauses: 2=main 3=under-2
    story.4:
      say: S кішка=cat | V позіхає=yawn , | V2 переступає=step-verb:переступати | P2 через=across>over нього=he | L3 й=and | V3 спускається=descend:спускатися | M3 на=for:на вечерю=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S пан_Сілва=mr-silva | V приносить=bring:приносити | O драбину=ladder | L2 й=and | V2 обіцяє=promise:обіцяти | V2b не=not розповідати=tell:розповідати | R2 жодному=none>any журналістові=journalist .
      clauses: 2=main
  questions:
    - Чому Лео перестає рухатися? | Він наляканий. | Він поранений. | У нього зачепилося пальто.
    - Кому врешті потрібна драбина? | Лео. | Кішці. | Сусідській дитині.

in-what-order:
  title: Що за чим
  patterns:
    earlier-past:
      name: Що сталося раніше
      shape: коли S V , S вже V
      notes: earlier-past-with(вже) perfective-for-whole
      forms: зачинялося → вже зачинилося
    time-limits:
      name: Коли щось починається чи закінчується
      shape:
        - S V , щойно S V
        - S V , доки S не V
      notes: as-soon-as-with(щойно) until-with(доки_не) empty-negative(доки)
  sentences:
    earlier-past.1:
      say: L2 коли=when-link | S2 [ я=i ] | V2 дістався=reach+PAST | P2 [ до=to ] посольства=embassy , | S воно=it | T вже=already@earlier-past-with(вже) | V зачинилося=close:зачинитися+PAST .
      also: L2 S2 (V2 P2) , S T V / S T V , L2 S2 V2 P2
      not: зачинилося > зачиниться @tense-matches-time / зачинився @verb-agrees-gender / мало зачинилося @word-not-needed(мало)
    earlier-past.2:
      say: S Мія=mia | V усвідомила=realize:усвідомити+PAST , | L2 що=that-clause | M2 неправильно=not+correctly>misunderstand | V2 зрозуміла=understand:зрозуміти+PAST>misunderstand@perfective-for-whole | O2 запитання=question клієнта=client .
      clauses: 2=O
      also: S V , L2 (M2 V2 O2)
    earlier-past.3:
      say: L2 коли=when-link | V2 приїхав=arrive+PAST | S2 сантехнік=plumber , | S ми=we | T вже=already@earlier-past-with(вже) | V усунули=fix:усунути+PAST | O протікання=leak-noun .
      also: L2 (V2 S2) , (S T V O / S O T V / O S T V) / S T V O , L2 (V2 S2) / L2 (V2 S2) , S T O V
      not: усунули > усунемо / усуваємо @tense-matches-time / мали усунули @word-not-needed(мали)
    earlier-past.4:
      say: S [ ти=you ] | T [ коли-небудь=ever ] | V користувалася=use+PAST | O мікроскопом=microscope+INSTRUMENTAL , | L2 перш_ніж=before:перш_ніж@before-with(перш_ніж) | V2 почала=start+PAST | V2b вивчати=study | O2 біологію=biology ?
      also: (S (T V) O / T S V O / V S T O / S V O T) , L2 V2 (V2b O2) / L2 V2 V2b O2 , (S (T V) O / T S V O / V S T O / S V O T) / L2 S V2 V2b O2 , (T V) O
    earlier-past.5:
      say: S пасажири=passenger | V були=be+PAST | C розлючені=furious , | L2 бо=because:бо | S2 їхні=their речі=belongings | V2 зникли=vanish+PAST@perfective-for-whole .
      also: S (V C) , L2 (S2 V2)
      not: зникли > мали зникли @word-not-needed(мали) / зник / зникнути @verb-agrees
    time-limits.1:
      say: S [ я=i ] | V зателефоную=call:зателефонувати+FUTURE | R [ тобі=you+DATIVE ] , | L2 щойно=as-soon-as@as-soon-as-with(щойно) | V2 закінчиться=end-verb+FUTURE | S2 семінар=seminar .
      also:
        - S (V R) , L2 (V2 S2) / L2 (V2 S2) , S (V R)
        - S , L2 V2 S2 , (V R)
      not: закінчиться > закінчився / закінчитися @form-needed(FUTURE) / закінчить @transitive-pair(закінчитися,закінчити)
    time-limits.2:
      say: M обережно=gently | V помішуй=stir+IMPERATIVE | O суміш=mixture , | L2 доки=until@until-with(доки_не) | S2 [ вона=it ] | V2 [ не=not@empty-negative(доки) ] стане=become+FUTURE | C2 однорідною=smooth .
      also:
        - (M V O) , L2 S2 V2 C2 / (M V) , L2 O V2 C2
        - L2 O V2 C2 , (M V)
    time-limits.3:
      say: L2 щойно=as-soon-as@as-soon-as-with(щойно) | V2 з’явилася=appear+PAST | S2 диригентка=conductor:диригентка , | S публіка=audience | V почала=begin+PAST | Vb аплодувати=clap .
      also:
        - L2 (V2 S2) , S V Vb / S V Vb , L2 (V2 S2)
        - S , L2 (V2 S2) , V Vb
    time-limits.4:
      say: S [ ми=we ] | V не=not можемо=can | Vb почати=start | O проєкт=project , | L2 доки=until@until-with(доки_не) | V2 не=not@empty-negative(доки) отримаємо=receive+FUTURE | O2 платіж=payment .
      also:
        - (S (V-Vb O) / O (S V-Vb)) , L2 (V2 O2) / L2 V2 O2 , S V (Vb O) / L2 S V2 O2 , V Vb O
        - V Vb O , L2 S V2 O2
      not: доки не отримаємо > до не отримаємо @word-for-this-sense(доки,до) / доки ні отримаємо @until-with(доки_не) / доки не отримати @form-needed(FUTURE)
    time-limits.5:
      say: S пішоходи=pedestrian | M терпляче=patiently | V чекали=wait+PAST , | L2 доки=until@until-with(доки) | P2 на=on світлофорі=traffic-light | V2 засвітиться=become:засвітитися+FUTURE | S2 зелене=green .
      also:
        - (S M V) , L2 (P2 V2 S2)
        - L2 P2 V2 S2 , S (M V) / S (M V) P2 , L2 (V2 S2)
      not: доки > до / перед / протягом @until-with(доки)
    story.1:
      say: S Ніна=nina | V працювала=work+PAST | O над=over>on дипломною_роботою=thesis , | L2 доки=until | T2 на=at світанку=dawn | M2 раптом=suddenly | V2@verb-before-new-subject не=not зламався=break-down+PAST | S2 її=her ноутбук=laptop .
    story.2:
      say: S вона=she | T ніколи=never | V не=not робила=make:робити+PAST | O резервних_копій=backup , | L2 тож=so:тож | M2 у=in сльозах=tear | V2 зателефонувала=call:зателефонувати+PAST | R2 Томові=tom .
      clauses: 2=main
    story.3:
      say: L2 щойно=as-soon-as | S2 він=he | V2 почув=hear:почути+PAST | O2 цю=this новину=news , | T одразу=immediately:одразу | V приніс=bring+PAST | R їй=she | O роздрукований=print:роздрукувати+PARTICIPLE примірник=copy .
    story.4:
      say: S вона=she | V забула=forget+PAST , | L2 що=that-clause | T2 в=in>on неділю=sunday | V2 надіслала=send+PAST | R2 йому=he | O2 чернетку=draft .
      clauses: 2=O
    story.5:
      say: S я=i | O нічого=nothing | V не=not зрозумів=understand:зрозуміти+PAST , | L2 але=but | M2 гордо=proudly | V2 показую=show:показувати | O2 її=it | R2 кожному=every клієнтові=customer !
      clauses: 2=main
  questions:
    - Що забула Ніна? | Що в Тома є чернетка. | Свій пароль. | Дату іспиту.
    - Що Том робив із дипломною роботою? | Показував її клієнтам. | Виправляв у ній помилки. | Записував на ній рецепти.

making-a-case:
  title: Аргументи
  patterns:
    adding-a-point:
      name: Ще вагоміший аргумент
      shape: не лише … , а й …
      notes: not-only-with(не_лише,а_й) parallel-halves
      forms:
        - не лише … , а й …
        - не тільки … , але й …
    one-or-none:
      name: Одне з двох або жодне
      shape:
        - або … , або …
        - не V ні … , ні …
      notes: either-or-with(або…або) neither-nor-with(ні…ні) negative-concord(ні)
  sentences:
    adding-a-point.1:
      say: S ця=this квартира=apartment | C не=not лише=only@not-only-with(не_лише,а_й) затишна=cozy , | Cb а=but:а й=also:й недорога=affordable .
      also:
        - ця квартира не лише недорога, а й затишна.
        - квартира ця не лише затишна, а й недорога.
      not: а й > й а / або й / ні й @fixed-pair(не_лише,а_й)
    adding-a-point.2:
      say: S сонячна=solar енергія=energy | C не=not лише=only@not-only-with(не_лише,а_й) чистіша=clean+COMPARATIVE , | Cb а=but:а й=also:й дешевша=cheap+COMPARATIVE | M за=than:за вугілля=coal .
      also:
        - S C M , Cb
        - сонячна енергія не лише дешевша, а й чистіша за вугілля.
        - сонячна енергія не лише дешевша за вугілля, а й чистіша.
    adding-a-point.3:
      say: S ви=you:ви | X не=not лише=only@not-only-with(не_лише,а_й) | V виявили=identify+PAST | O проблему=problem , | L2 а=but:а й=also:й | V2 знайшли=find+PAST | O2 рішення=solution .
      clauses: 2=main
      also: S X (V O) , L2 (V2 O2)
      not: не лише > ні лише / лише не / лише @fixed-pair(не_лише,а_й)
    adding-a-point.4:
      say: S вакцини=vaccine | V захищають=protect | O не=not лише=only@not-only-with(не_лише,а_й) наших=our дітей=child , | Ob а=but:а й=also:й усю=whole громаду=community .
      also: S O V , Ob
      not: усю громаду > уся громада / усій громаду / усю громада @object-case(ACCUSATIVE)
    adding-a-point.5:
      say: S вона=she | C не=not лише=only@not-only-with(не_лише,а_й) моя=my колега=colleague , | Cb а=but:а й=also:й найближча=close-adj+SUPERLATIVE подруга=friend:подруга .
      also:
        - вона не лише колега, а й моя найближча подруга.
        - вона не лише колега, а й найближча моя подруга.
    one-or-none.1:
      say: S [ ми=we ] | V можемо=can | L або=either@either-or-with(або…або) | Vb відкласти=postpone | O конференцію=conference , | L2 або=or | V2 провести=hold-event | O2 [ її=it ] | M2 онлайн=online .
      clauses: 2=main
      also:
        - (S V L Vb O / S V L O Vb / O S V L Vb / S V O L Vb) , L2 (V2 O2) M2 / S V L V2 O M2 , L2 (Vb O2)
        - (S V (Vb O) / O S V Vb) L2 (V2 O2) M2 / S V V2 O M2 L2 (Vb O2) ~L
    one-or-none.2:
      say: S [ я=i ] | V не=not@negative-concord(ні) маю=have | O ні=neither@neither-nor-with(ні…ні) часу=time , ні=nor сил=strength>energy | M на=for:на сварку=argument-quarrel .
      also:
        - (M S) V O / S V M O / O M S V
        - я не маю ні сил, ні часу на сварку.
        - на сварку я не маю ні сил, ні часу.
        - O S V M
        - я не маю на сварку ні сил, ні часу.
      not: не маю ні часу > маю ні часу @negative-concord(ні) / не маю ні час @negation-case(GENITIVE) / не маю або часу @fixed-pair(ні,ні)
    one-or-none.3:
      say: S [ ви=you:ви ] | V можете=can | Vb подати=submit | O заяву=application | M або=either@either-or-with(або…або) онлайн=online , або=or особисто=in-person .
      also:
        - O S V Vb M / S V O Vb M / Vb O S V M
        - ви можете подати заяву або особисто, або онлайн.
        - заяву ви можете подати або особисто, або онлайн.
        - ви можете подати заяву онлайн або особисто.
        - ви можете подати заяву особисто або онлайн.
        - заяву ви можете подати онлайн або особисто.
        - заяву ви можете подати особисто або онлайн.
        - S V M Vb O
    one-or-none.4:
      say: S ні=neither@neither-nor-with(ні…ні) продавець=seller , ні=nor виробник=manufacturer | V не=not@negative-concord(ні) відповіли=answer+PAST | O на=on мою=my скаргу=complaint .
      also:
        - (S (V O) / O (S V) / V S O)
        - ні виробник, ні продавець не відповіли на мою скаргу.
        - на мою скаргу не відповіли ні виробник, ні продавець.
      not: ні виробник не > ні виробник @negative-concord(ні) / або виробник не / чи виробник не @fixed-pair(ні,ні)
    one-or-none.5:
      say: L або=either@either-or-with(або…або) | S цей=this термометр=thermometer | C несправний=faulty , | L2 або=or | E2 в=at тебе=you | S2 висока=high температура=fever .
      clauses: 2=main
      also:
        - L (S C) , L2 (E2 S2) / L E2 S2 , L2 (S C)
        - S C , L2 E2 S2 ~L
        - або цей термометр несправний, або в тебе температура висока.
      not: або в > ні в / але в / ніж в @fixed-pair(або,або)
    story.1:
      say: S новий=new десерт=dessert Тома=tom | V містить=contain | O не=not лише=only персики=peach , | Ob а=but:а й=also:й оливки=olive .
    story.2:
      say: S ні=neither Мія=mia , ні=nor Лео=leo | V не=not можуть=can | Vb з’їсти=eat:з’їсти | O більше=more ніж=than одну=one ложку=spoonful .
    story.3:
      say: X чесно_кажучи=frankly , | E тобі=you+DATIVE | V треба=must:треба | L або=either | Vb змінити=change | O рецепт=recipe , | L2 або=or | V2 знайти=find | O2 сміливіших=brave+COMPARATIVE друзів=friend .
      clauses: 2=main
    story.4:
      say: C трохи=slightly ображений=offended , | S Том=tom | V додає=add:додавати | O оцту=vinegar+GENITIVE | L2 й=and | V2 подає=serve | O2 десерт=dessert | C2 як=as салат=salad .
      clauses: 2=main
    story.5:
      say: S друзі=friend | V з’їдають=eat:з’їдати | O усе=everything | L2 й=and | V2 називають=call-name:називати | O2 його=he | C2 генієм=genius .
      clauses: 2=main
  questions:
    - Що Том додає до страви? | Оцет. | Мед. | Вершки.
    - Що Мія та Лео думають про салат? | Вони в захваті. | Він надто кислий. | Він надто солодкий.

adding-detail:
  title: Подробиці
  patterns:
    owner-or-place:
      name: Опис через власника чи місце
      shape:
        - … , чий S V
        - … , де S V
      notes: whose-with(чий) possessive-agrees where-clause-with(де)
      forms: чий роман, чия донька, чиє ім’я, чиї рейси
    extra-information:
      name: Побіжне доповнення
      shape: S , який V … , V O
      notes: extra-information relative-word-form
      forms:
        - млин, який
        - пані Новак, яка
        - тканина, яку я купив
  sentences:
    owner-or-place.1:
      say: S [ я=i ] | V маю=have | O колегу=colleague , | S2 чия=whose-link@whose-with(чия) донька=daughter | V2 грає=play-music | O2 на=on віолончелі=cello .
      clauses: 2=in-O
      also: (S V) O , S2 (V2 O2)
      not: чия > чий / чию / чиї @possessive-agrees
    owner-or-place.2:
      say: S це=this:це | C будиночок=cottage , | P2 де=where-link@where-clause-with(де) | S2 ми=we | V2 провели=spend-time+PAST | O2 [ наше=our ] перше=first літо=summer | M2 разом=together .
      clauses: 2=in-C
      also:
        - S C , P2 S2 (V2 O2 M2)
        - це будиночок, де ми провели перше наше літо разом.
        - це будиночок, де ми разом провели перше наше літо.
      not: де > куди @word-for-this-sense(де,куди) / який / що @where-clause-with(де)
    owner-or-place.3:
      say: S пасажири=passenger , | O2 чиї=whose-link@whose-with(чиї) рейси=flight | V2 [ було=be+PAST ] скасовано=cancel+IMPERSONAL , | V отримають=receive+FUTURE | O компенсацію=compensation .
      clauses: 2=in-S
      also: O V S , O2 V2 / S , O2 V2 , O V
      not: чиї > чий / чиїх @possessive-agrees / хто @whose-with(чиї)
    owner-or-place.4:
      say: S [ ви=you:ви ] | V [ не=not@soften-with(не) ] знаєте=know | O місця=place , | P2 де=where-link@where-clause-with(де) | V2 можна=may-allowed>can | V2b орендувати=rent-verb | O2 скутер=scooter ?
      clauses: 2=in-O
      also: (S V) O , P2 (V2 V2b O2)
    owner-or-place.5:
      say: S Лео=leo | V взяв_інтерв’ю=interview-verb+PAST | O в=at письменника=writer>author , | S2 чий=whose-link@whose-with(чий) перший=first роман=novel | V2 став=become+PAST | C2 бестселером=bestseller .
      clauses: 2=in-O
      also: S V O , S2 C2 V2
    extra-information.1:
      say: S мій=my сусід=neighbor , | X@aside-after-phrase інженер=engineer@extra-information на_пенсії=retired , | V відремонтував=repair+PAST | O мій=my телескоп=telescope .
      also:
        - O V S , X / X , S , V O
        - сусід, інженер на пенсії, відремонтував мій телескоп.
    extra-information.2:
      say: S старий=old млин=mill , | S2 який=RELATIVE@extra-information | T2 десятиліттями=decade+INSTRUMENTAL | V2 стояв=stand+PAST>be | C2 порожній=empty , | T [ тепер=now:тепер ] | V став=become+PAST>be | C музеєм=museum .
      clauses: 2=in-S
      also: S , S2 (T2 V2 C2) , (T V) C / T S , S2 (T2 V2 C2) , V C
      not: який > якого / яка / хто @relative-word-form
    extra-information.3:
      say: S пані_Новак=ms-novak , | S2 яка=RELATIVE@extra-information | T2 рідко=seldom | O2 [ когось=someone>anyone ] | V2 хвалить=praise , | V назвала=call-name+PAST | O мій=my ескіз=sketch | C шедевром=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also: S , S2 (T2 O2 V2) , (V O C)
      not: яка > який / яку / хто @relative-word-form
    extra-information.4:
      say: O цю=this тканину=fabric , | O2 яку=RELATIVE@extra-information | S2 я=i | V2 купив=buy+PAST | P2 в=in Індії=india , | V пофарбовано=dye+IMPERSONAL | M вручну=by+hand:вручну .
      clauses: 2=in-O
      also: O , O2 S2 (V2 P2) , (V M)
      not: яку > яка / який / якою @relative-word-form
    extra-information.5:
      say: S Лео=leo | T часто=often | V повертається=return:повертатися | P до=to Каїра=cairo , | P2 де=where-link@extra-information | S2 [ він=he ] | T2 колись=once-formerly | V2 вивчав=study+PAST | O2 журналістику=journalism .
      clauses: 2=in-P
      also: (S T) V P , P2 (S2 (T2 V2) / T2 S2 V2) O2
    story.1:
      say: S Мія=mia , | S2 яка=RELATIVE | V2 обожнює=adore | O2 старі=old книжки=book , | P на=on>at ринку=market | V знаходить=find:знаходити | Pb в=in одній=one із=from>of них=they | O фотографію=photo .
      clauses: 2=in-S
    story.2:
      say: P на=on ній=it | V видно=see:видно>show | O молоду=young жінку=woman | Pb на=on ґанку=porch будинку=house , | P2 де=where-link | V2 живе=live | S2 пан_Сілва=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Мія=mia | V приносить=bring:приносити | O фотографію=photo | R панові_Сілві=mr-silva , | S2 який=RELATIVE | M2 мовчки=silently>silence | V2 вдивляється=gaze | O2 в=into неї=it .
      clauses: 2=in-R
    story.4:
      say: S це=this:це | C моя=my дружина=wife , | O2 чию=whose-link улюблену=favorite книжку=book | S2 я=i | R2 комусь=someone | V2 позичив=lend+PAST | T2 сорок=forty років=year тому=ago .
      clauses: 2=in-C
    story.5:
      say: T наступного=next ранку=morning | S він=he | V знаходить=find:знаходити | P на=on ґанку=porch | O ту_саму=same>that книжку=book | M із=with запискою=note від=from Мії=mia .
  questions:
    - Що сталося з книжкою? | Пан Сілва її комусь позичив. | Його дружина її продала. | Її забрав злодій.
    - Що пан Сілва знаходить наступного ранку? | Улюблену книжку дружини. | Ще одну фотографію. | Старого листа.

decisions:
  title: Рішення
  patterns:
    action-left-out:
      name: Замінити чи пропустити дію
      shape:
        - замість_того_щоб V , S V
        - S V , не V+чи
      notes: instead-with(замість_того_щоб) without-doing-with(не_читаючи) shared-subject
      forms:
        - читати → не читаючи
        - порадитися → не порадившись
    preferring-an-action:
      name: Віддати перевагу одній дії
      shape:
        - S краще V , ніж V
        - S воліти V , ніж V
      notes: preference-with(краще…ніж) preference-with(воліти)
      forms: я волію, ти волієш, вони воліють
  sentences:
    action-left-out.1:
      say: L2 замість_того_щоб=instead-of:замість_того_щоб@instead-with(замість_того_щоб) | V2 купувати=buy:купувати | O2 новий=new ноутбук=laptop , | S [ я=i ] | V відремонтувала=repair+PAST | O старий=old .
      also:
        - L2 (V2 O2) , S (V O) / S V O , L2 V2 O2 / S , L2 V2 O2 , V O
        - я відремонтувала старий ноутбук, замість того щоб купувати новий.
        - замість того щоб купувати новий, я відремонтувала старий ноутбук.
      not: купувати > купуючи / купую / купування @verb-form-after(замість_того_щоб,INFINITIVE)
    action-left-out.2:
      say: S він=he | V підписав=sign+PAST | O договір_оренди=lease , | V2 не=not>without порадившись=consult+CONVERB@without-doing-with(не_порадившись) | O2 з=with юристом=lawyer .
      also: (S (V O) / O (S V) / V S O) , V2 O2 / V2 O2 , S V O / S , V2 O2 , V O
      not: не порадившись > без порадившись / без порадитися / не порадитися @without-doing-with(не_порадившись)
    action-left-out.3:
      say: E нам=we+DATIVE | V варто=should | Vb співпрацювати=cooperate , | L2 замість_того_щоб=instead-of:замість_того_щоб@instead-with(замість_того_щоб) | V2 звинувачувати=blame | O2 одне_одного=each-other .
      also:
        - (E V) Vb , L2 (V2 O2) / L2 (V2 O2) , (E V) Vb
        - E , L2 V2 O2 , V Vb
    action-left-out.4:
      say: S [ ти=you ] | V можеш=can | Vb зрозуміти=understand:зрозуміти | O цей=this фільм=movie , | V2 не=not>without читаючи=read+CONVERB@without-doing-with(не_читаючи) | O2 субтитрів=subtitle+GENITIVE ?
      also: (S V) (Vb O) , V2 O2 / V2 O2 , S V Vb O / S V , V2 O2 , Vb O
      not: не читаючи > без читаючи / без читати / не читати @without-doing-with(не_читаючи)
    action-left-out.5:
      say: L2 замість_того_щоб=instead-of:замість_того_щоб@instead-with(замість_того_щоб) | V2 продати=sell | O2 [ своє=their:свій ] піаніно=piano , | S вони=they | V подарували=donate+PAST | O його=it | R школі=school+DATIVE .
      also:
        - L2 V2 O2 , S (V O R) / S V (O2 R) , L2 (V2 O) / S , L2 V2 O2 , V O R / L2 (V2 O) , S V (O2 R)
        - S V (O2 R) , L2 V2 / L2 V2 , S V (O2 R) ~O
    preferring-an-action.1:
      say: S [ я=i ] | X краще=well+COMPARATIVE>prefer@preference-with(краще…ніж) | V піду=go:піти+FUTURE>walk | M пішки=walk+PART , | L2 ніж=than | V2 поїду=take-transport:поїхати+FUTURE | M2 переповненим=crowded автобусом=bus+INSTRUMENTAL .
      also: (S X) (V M) , L2 (V2 M2)
      not: краще > добре / найкраще / кращий @preference-with(краще…ніж)
    preferring-an-action.2:
      say: S [ ти=you ] | V волієш=prefer@preference-with(воліти) | Vb різати=chop | O цибулю=onion | L2 чи=or:чи@word-for-this-sense(чи,або) | V2 чистити=peel | O2 картоплю=potato ?
      clauses: 2=main
      also: S V (Vb O) L2 (V2 O2) / S V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S багато=many працівників=employee | V воліють=prefer@preference-with(воліти) | Vb працювати=work | P вдома=at+home , | L2 ніж=than | T2 щодня=every+day | V2 їздити_на_роботу=commute .
      also: S V (Vb P) , L2 (T2 V2)
      not: працювати > працюють / працюючи / працювали @verb-form-after(воліти,INFINITIVE)
    preferring-an-action.4:
      say: S [ ми=we ] | X краще=well+COMPARATIVE>prefer@preference-with(краще…ніж) | V втратимо=lose:втратити+FUTURE | O гроші=money , | L2 ніж=than | V2 обманемо=deceive:обманути+FUTURE | O2 [ своїх=our:свій ] клієнтів=client .
      also: (S X) (V O) , L2 (V2 O2)
      not: ніж > за / від / що @fixed-pair(краще,ніж)
    preferring-an-action.5:
      say: S Сара=sara | V воліє=prefer@preference-with(воліти) | Vb розв’язувати=solve | O проблеми=problem , | L2 а=but-rather>than | V2 не=not скаржитися=complain | O2 [ на=on>about них=they ] .
      clauses: 2=main
      also:
        - S V (Vb O) , L2 (V2 O2)
        - Сара воліє розв’язувати проблеми, а не на них скаржитися.
    story.1:
      say: S престижна=prestigious лікарня=hospital в=in Канаді=canada | V пропонує=offer:пропонувати | R Сарі=sara | O високооплачувану=well-paid посаду=job:посада директорки=director:директорка .
    story.2:
      say: L2 замість_того_щоб=instead-of:замість_того_щоб | V2 святкувати=celebrate , | S вона=she | V підмітає=sweep | O терасу=terrace , | V3 не=not>without кажучи=say:казати+CONVERB | O3 ні=nor слова=word .
    story.3:
      say: X чесно_кажучи=frankly , | S я=i | V волію=prefer | Vb лікувати=treat-medically | O пацієнтів=patient , | L2 ніж=than | T2 цілий=whole:цілий>all день=day | V2 сидіти=sit | P2 на=on>in нарадах=meeting .
    story.4:
      say: L тоді=then:тоді | V залишаймося=stay+we+IMPERATIVE | P в=in місті=town , | P2 де=where-link | S2 ти=you | C2 щаслива=happy .
      clauses: 2=in-P
    story.5:
      say: S Сара=sara | V відчуває=feel | O полегшення=relieved:полегшення , | L2 а=and:а | S2 Омар=omar | V2 зізнається=confess , | L3 що=that-clause | X3 все_одно=anyway | V3 загубив=lose+PAST | O3 їхні=their паспорти=passport .
      clauses: 2=main 3=O2
  questions:
    - Чому Сара не хоче цієї посади? | Вона воліє лікувати пацієнтів. | Там низька зарплата. | У Канаді надто холодно.
    - У чому зізнається Омар? | Він загубив паспорти. | Він купив квитки. | Він боїться літати.

in-a-meeting:
  title: На нараді
  patterns:
    said-or-believed:
      name: Що кажуть чи вважають
      shape:
        - кажуть , що S V
        - очікується , що S V
      notes: hearsay-with(кажуть) that-clause-with(що)
      forms:
        - кажуть, вважають, повідомляють
        - очікується, вважається
    recommending-and-insisting:
      name: Порадити й наполягти
      shape:
        - S радити R V
        - S наполягати , щоб S V
      notes: verb-form-after(радити,INFINITIVE) ask-someone-with(щоб) verb-form-after(щоб,PAST)
      forms:
        - раджу вам зробити
        - вимагають, щоб компанія підвищила
  sentences:
    said-or-believed.1:
      say: V кажуть=say:казати+PLURAL@hearsay-with(кажуть) , | L2 [ що=that-clause ] | S2 нова=new директорка=director:директорка | C2 дуже=very вимоглива=demanding .
      clauses: 2=O
      also: S2 , V , C2 / S2 C2 , V
      not: кажуть > казати / кажучи / кажуться @hearsay-with(кажуть)
    said-or-believed.2:
      say: V очікується=expect+PASSIVE@hearsay-with(очікується) , | L2 що=that-clause | T2 наступного=next року=year | S2 наші=our прибутки=profit | M2 значно=significantly | V2 зростуть=rise+FUTURE .
      clauses: 2=S
      also:
        - V , L2 (T2 S2 M2-V2) / V , L2 (T2 S2) V2 M2
        - V , L2 S2 V2 (M2 T2)
      not: очікується > очікуються / очікувати / очікуваний @hearsay-with(очікується)
    said-or-believed.3:
      say: V вважають=believe:вважати+PLURAL@hearsay-with(вважають) , | L2 що=that-clause | O2 пожежу=fire-blaze | V2 спричинив=cause+PAST | S2@new-subject-last несправний=faulty кабель=cable .
      clauses: 2=O
      also:
        - V , L2 (O2 V2 S2)
        - O2 , V , V2 S2 ~L2
        - V , (O2 V2 S2 / S2 V2 O2) ~L2
    said-or-believed.4:
      say: V повідомляють=report-verb+PLURAL@hearsay-with(повідомляють) , | L2 що=that-clause | S2 [ ці=this ] дві=two корпорації=corporation | V2 планують=plan-verb | O2 злиття=merger .
      clauses: 2=O
      also:
        - V , L2 S2 O2 V2
        - S2 , V , V2 O2 ~L2
        - V , S2 V2 O2 ~L2
      not: повідомляють > повідомляються / повідомляти / повідомлені @hearsay-with(повідомляють)
    said-or-believed.5:
      say: X@comment-first за=in-accordance-with:за оцінками=estimate:оцінка@hearsay-with(за_оцінками) , | S проєкт=project | V триватиме=take-time+FUTURE | T десятиліття=decade .
      also:
        - S , X , (V T) / S V , X , T / S V T , X
        - X , S T V / X , V S T
    recommending-and-insisting.1:
      say: S [ я=i ] | V раджу=recommend@advice-with(радити) | R [ вам=you:ви+DATIVE ] | Vb зробити=make | O резервну_копію=backup [ ваших=your:ваш ] даних=data .
      also: S (V R) (Vb O)
      not: вам зробити > вас зробити @verb-takes-case(радити,DATIVE) / вам зробите / вам зробили @verb-form-after(радити,INFINITIVE)
    recommending-and-insisting.2:
      say: S пані_Новак=ms-novak | V наполягає=insist , | L2 щоб=so-that>that-clause@ask-someone-with(щоб) | S2 кожен=every працівник=employee | V2 був=be+PAST | C2 пунктуальним=punctual .
      clauses: 2=O
      also: S V , L2 (S2 C2 V2 / C2 V2 S2)
      not: був > є / буде / бути @verb-form-after(щоб,PAST)
    recommending-and-insisting.3:
      say: S [ я=i ] | V пропоную=suggest@suggestion-with(пропоную) | Vb відкласти=postpone | O рекламну=advertising:рекламний кампанію=campaign | T до=until:до весни=spring .
      also: S V (Vb O T) / O S V Vb T
    recommending-and-insisting.4:
      say: S робітники=worker | V вимагали=demand+PAST , | L2 щоб=so-that>that-clause@ask-someone-with(щоб) | S2 компанія=company | V2 підвищила=raise:підвищити+PAST | R2 [ їм=they+DATIVE>their ] | O2 зарплату=wage .
      clauses: 2=O
      also: S V , L2 S2 (V2 R2 O2)
      not: підвищила > підвищить / підвищити / підвищує @verb-form-after(щоб,PAST)
    recommending-and-insisting.5:
      say: S [ ви=you:ви ] | V радите=recommend@advice-with(радити) | R [ мені=i+DATIVE ] | Vb пошукати=look-for:пошукати | O іншого=other постачальника=supplier ?
      also: (S (V R) / V S R) (Vb O)
    story.1:
      say: V кажуть=say:казати , | L2 що=that-clause | S2 новий=new клієнт=client , заможний=wealthy банкір=banker , | V2 ненавидить=hate | V2b чекати=wait .
      clauses: 2=O
    story.2:
      say: S я=i | V наполягаю=insist , | L2 щоб=so-that>that-clause | T2 завтра=tomorrow | S2 ви=you:ви | V2 були=be+PAST | P2 тут=here | T2b рівно=precisely о=at дев’ятій=nine:дев’ятий .
      clauses: 2=O
    story.3:
      say: S Мія=mia | V запізнюється=arrive+late-adv:запізнюватися | T на=for-duration:на двадцять=twenty хвилин=minute | L2 і=and | M2 нервово=nervously | V2 заходить=enter | P2 до=to порожнього=empty конференц-залу=conference-room .
      clauses: 2=main
    story.4:
      say: S ми=we | V втратили=lose:втратити+PAST | O клієнта=client | M через=because-of мене=i ?
    story.5:
      say: O його=he | V очікують=expect | T о=at десятій=ten:десятий , | L2 але=but | S2 я=i | V2 назвала=call-name+PAST>say | O2 дев’яту=nine:дев’ятий , | L3 бо=because:бо | M3 добре=well | O3 вас=you:ви | V3 знаю=know .
      clauses: 2=main 3=under-2
  questions:
    - На скільки запізнюється Мія? | На двадцять хвилин. | На п’ять хвилин. | На годину.
    - Чому клієнта немає? | Зустріч почнеться пізніше. | Він уже пішов. | Він спізнився на потяг.

two-sides:
  title: Дві сторони
  patterns:
    contrasting-facts:
      name: Зіставлення двох фактів
      shape:
        - S V , тоді_як S V
        - S V , а S V
      notes: whereas-with(тоді_як) whereas-with(а) parallel-halves
    despite-obstacles:
      name: Попри перешкоди
      shape:
        - попри M , S V
        - S V , навіть якщо S V
      notes: despite-with(попри) preposition-takes-case(попри,ACCUSATIVE) even-if-with(навіть_якщо)
      forms: скромна пенсія → попри скромну пенсію
  sentences:
    contrasting-facts.1:
      say: S Омар=omar — | C оптиміст=optimist , | L2 тоді_як=whereas@whereas-with(тоді_як) | S2 [ його=his ] дружина=wife — | C2 песимістка=pessimist:песимістка .
      clauses: 2=main
      also:
        - L2 S — C , S2 — C2 / S2 — C2 , L2 S — C
        - Омар — оптиміст, тоді як дружина його — песимістка.
      not: тоді_як > замість / попри / ніж @whereas-with(тоді_як)
    contrasting-facts.2:
      say: E мені=i+DATIVE | V подобається=like | S сучасна=contemporary архітектура=architecture , | L2 тоді_як=whereas@whereas-with(тоді_як) | S2 [ мій=my ] старший_брат=older-brother | V2 віддає_перевагу=prefer:віддавати_перевагу | O2 середньовічним=medieval замкам=castle+DATIVE .
      clauses: 2=main
      also: (E V S) , L2 S2 V2 O2 / L2 E V S , S2 V2 O2 / S2 V2 O2 , L2 E V S / L2 S2 V2 O2 , E V S
    contrasting-facts.3:
      say: S міське=urban населення=population | V зростає=grow , | L2 а=whereas:а@whereas-with(а) | S2 сільське=rural | V2 скорочується=shrink .
      clauses: 2=main
      also:
        - сільське населення скорочується, а міське зростає.
        - населення міське зростає, а сільське скорочується.
      not: а сільське > ніж сільське / замість сільське @whereas-with(а) / а сільський @noun-gender(населення,NEUTER)
    contrasting-facts.4:
      say: S [ ти=you ] | V маєш=have | O фіксовану=fixed зарплату=salary , | L2 тоді_як=whereas@whereas-with(тоді_як) | S2 мій=my дохід=income | V2 змінюється=change-intransitive | T2 щомісяця=every+month .
      clauses: 2=main
      also: S V O , L2 (S2 V2 T2) / L2 S V O , S2 (V2 T2) / S2 (V2 T2) , L2 S V O / L2 S2 (V2 T2) , S V O
    contrasting-facts.5:
      say: S сови=owl | T зазвичай=usually | V полюють=hunt | Tb уночі=at+night , | L2 а=whereas:а@whereas-with(а) | S2 орли=eagle — | T2 вдень=in+daytime .
      clauses: 2=main
      also:
        - (S T) (V Tb) , L2 S2 — T2 / S V T Tb , L2 S2 — T2 / (S2 T) V T2 , L2 S — Tb
        - (S2 T) V T2 , L2 S — Tb / Tb T V S , L2 T2 — S2
      not: а > ніж / замість / попри @whereas-with(а)
      notes: repeat-left-out
    despite-obstacles.1:
      say: M попри=despite@despite-with(попри) сильний=heavy-intense дощ=rain , | S вона=she | V пробігла=run:пробігти+PAST>finish | O [ свій=her:свій ] перший=first марафон=marathon .
      also: S V O , M / S , M , V O / M , O S V / O S V , M
      not: попри > хоча @word-for-this-sense(попри,хоча) / незважаючи / навіть @despite-with(попри)
    despite-obstacles.2:
      say: S [ я=i ] | V писатиму=write+FUTURE | M далі=far+COMPARATIVE>continue , | L2 навіть=even>even-if якщо=if@even-if-with(навіть_якщо) | S2 ніхто=nobody | V2 не=not опублікує=publish+FUTURE | O2 мого=my роману=novel+GENITIVE .
      also: S (V M) , L2 (S2 V2 O2) / L2 (S2 V2 O2) , S (V M)
      not: навіть якщо > навіть чи / попри якщо @even-if-with(навіть_якщо) / навіть якби @word-for-this-sense(якщо,якби)
    despite-obstacles.3:
      say: M попри=despite@despite-with(попри) [ свою=his:свій ] скромну=modest-small пенсію=pension+ACCUSATIVE , | S він=he | T завжди=always | Mb щедро=generously | V допомагає=help:допомагати | R сусідам=neighbor+DATIVE .
      also: (M , S / S , M ,) T (Mb V R) / S T (Mb V R) , M
      not: пенсію > пенсія / пенсії / пенсією @preposition-takes-case(попри,ACCUSATIVE)
    despite-obstacles.4:
      say: S ви=you-plural | V повинні=must:повинен | Vb дотримуватися=adhere>obey | O правил=rule+GENITIVE , | L2 навіть=even>even-if якщо=if@even-if-with(навіть_якщо) | S2 [ вони=they ] | V2 здаються=seem | C2 безглуздими=absurd .
      also: (S V (Vb O) / O S V Vb) , L2 S2 V2 C2 / L2 S2 V2 C2 , S V Vb O
    despite-obstacles.5:
      say: M попри=despite@despite-with(попри) кілька=several невдач=setback , | S [ ми=we ] | T досі=still | Mb оптимістично=optimistic:оптимістично | C налаштовані=ready:налаштований>optimistic | Mc щодо=with-regard-to>about результату=outcome .
      also: (M , S / S , M ,) T (Mb C Mc) / S T (Mb C) Mc , M
    story.1:
      say: S Ніна=nina | V хоче=want | Vb дивитися=watch | O на=on зірки=star , | L2 тоді_як=whereas | S2 Лео=leo | V2 хоче=want | V2b залишитися=stay:залишитися | P2 біля=near>next-to каміна=fireplace .
      clauses: 2=main
    story.2:
      say: S я=i | V піднімуся=climb:піднятися+FUTURE>go | P на=on>up пагорб=hill , | L2 навіть_якщо=even-if | V2 доведеться=must:довестися+FUTURE | V2b йти=go | M2 самій=alone .
    story.3:
      say: M попри=despite крижаний=icy вітер=wind , | S Лео=leo | V несе=carry:нести | O її=her телескоп=telescope | L2 і=and | T2 постійно=constantly | V2 бурчить=grumble .
      clauses: 2=main
    story.4:
      say: P на=on>at вершині=top | S він=he | V дивиться=look | Pb в=into>through телескоп=telescope | L2 і=and | V2 ахає=gasp | M2 від=from подиву=amazement .
      clauses: 2=main
    story.5:
      say: T за=after:за>later дві=two години=hour | S Ніна=nina | M страшенно=desperately | V хоче=want | P додому=to+home , | L2 тоді_як=whereas | S2 Лео=leo | V2 відмовляється=refuse | V2b йти=go>leave .
      clauses: 2=main
  questions:
    - Що робить Лео дорогою нагору? | Несе телескоп. | Співає пісню. | Фотографує.
    - Хто врешті хоче додому? | Ніна. | Лео. | Обоє.
