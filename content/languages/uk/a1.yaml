first-sentences:
  title: Перші речення
  patterns:
    who-does-what:
      name: Хто що робить
      shape: S V O
      notes: subject-before-verb verb-agrees object-case(ACCUSATIVE)
      forms:
        - пити → я п’ю, ти п’єш, вона п’є
        - купувати → ми купуємо, ви купуєте, вони купують
        - чай → п’ю чай
        - кава → п’ю каву
    who-someone-is:
      name: Хто є хто
      shape:
        - S C
        - S — C
      notes: no-verb-be complement-after-subject
      forms:
        - він лікар → вона лікарка
        - він студент → вона студентка
        - він сусід → ми сусіди
  sentences:
    who-does-what.1:
      say: S Мія=mia | V п’є=drink@verb-agrees | O чай=tea .
      also: (S (V O) / O (S V) / V S O)
      not: п’є > п’ю / п’ють / пити @verb-agrees
    who-does-what.2:
      say: S [ я=i ] | V говорю=speak@verb-agrees | M англійською=english+INSTRUMENTAL@verb-takes-case(говорити,INSTRUMENTAL) .
      also: (S V M)
      not: говорю > говорить / говориш / говорити @verb-agrees
    who-does-what.3:
      say: E нам=we+DATIVE@experiencer-case(DATIVE) | V потрібне=necessary>need@word-agrees-with(потрібне,таксі) | S таксі=taxi .
      also: (E V S)
      not: нам потрібне > ми потрібне @experiencer-case(DATIVE) / нам потрібна / нам потрібен @word-agrees-with(потрібне,таксі)
    who-does-what.4:
      say: S Омар=omar | V купує=buy:купувати@verb-agrees | O хліб=bread .
      also: (S (V O) / O (S V) / V S O)
      not: купує > купую / купують / купувати @verb-agrees
    who-does-what.5:
      say: S діти=child+PLURAL | V їдять=eat@verb-agrees | O яблука=apple+PLURAL .
      also: (S (V O) / O (S V) / V S O)
      not: їдять яблука > їсть яблука / їсти яблука @verb-agrees / їдять яблуками @object-case(ACCUSATIVE)
    who-someone-is.1:
      say: S Сара=sara — | C лікарка=doctor:лікарка@no-verb-be .
      also: C — S
      not: лікарка > лікарку / лікарці @form-needed(NOMINATIVE) / бути лікарка @no-verb-be
    who-someone-is.2:
      say: S я=i | C студентка=student:студентка@form-matches-speaker .
      also: C S
      not: студентка > бути студентка @no-verb-be / студентку / студентці @form-needed(NOMINATIVE)
      notes: no-verb-be
    who-someone-is.3:
      say: S він=he | C учитель=teacher@no-verb-be .
      also: C S
      not: учитель > бути учитель @no-verb-be / учителя @form-needed(NOMINATIVE) / учителька @form-needed(MASCULINE)
    who-someone-is.4:
      say: S ми=we | C сусіди=neighbor+PLURAL@plural-form .
      also: C S
      not: сусіди > сусід @plural-form / сусідів @form-needed(NOMINATIVE) / бути сусіди @no-verb-be
      notes: no-verb-be
    who-someone-is.5:
      say: S ти=you | C художниця=artist:художниця@form-matches-listener !
      also: C S
      not: художниця > художницю @form-needed(NOMINATIVE) / художники @form-matches-listener / бути художниця @no-verb-be
      notes: no-verb-be
    story.1:
      say: S Том=tom і=and Мія=mia — | C сусіди=neighbor+PLURAL .
    story.2:
      say: S Том=tom | V готує=cook | O рибу=fish+ACCUSATIVE .
    story.3:
      say: S Мія=mia | V відчиняє=open | O вікно=window .
    story.4:
      say: S кішка=cat | V краде=steal | O рибу=fish+ACCUSATIVE !
    story.5:
      say: S Том=tom і=and Мія=mia | V сміються=laugh .
    story.6:
      say: S вони=they | V їдять=eat | O хліб=bread .
    story.7:
      say: T тепер=now:тепер | S вони=they | C друзі=friend+PLURAL .
  questions:
    - Хто відчиняє вікно? | Мія. | Том. | Кішка.
    - Що їдять Том і Мія? | Хліб. | Рибу. | Яблука.

daily-life:
  title: Повсякденне життя
  patterns:
    saying-when:
      name: Коли це відбувається
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first present-for-habit
      forms:
        - ранок → вранці
        - ніч → вночі
        - неділя → щонеділі
        - дев’ята година → о дев’ятій годині
    saying-where:
      name: Де це відбувається
      shape:
        - S V P
        - S P
      notes: location-case(LOCATIVE) place-after-verb no-verb-be
      forms:
        - лікарня → в лікарні
        - стіл → на столі
        - річка → біля річки
        - ліжко → під ліжком
  sentences:
    saying-when.1:
      say: S Ніна=nina | V бігає=run:бігати@present-for-habit | T вранці=in+morning@form-of-word(ранок,вранці) .
      also: (S V T)
      not: вранці > ранок / ранку @form-of-word(ранок,вранці) / на вранці @word-not-needed(на)
    saying-when.2:
      say: S [ я=i ] | T сьогодні=today | V працюю=work .
      also: (S V T)
      not: сьогодні працюю > о сьогодні працюю @word-not-needed(о) / сьогодні працює / сьогодні працювати @verb-agrees
    saying-when.3:
      say: S банк=bank | V відчиняється=open:відчинятися | T о=at@time-marker(о) дев’ятій=nine:дев’ятий [ годині=oclock ] .
      also: (S V T)
      not: о дев’ятій > дев’ятій @word-needed(о) / о дев’ять / о дев’ята @preposition-takes-case(о,LOCATIVE)
    saying-when.4:
      say: S [ ми=we ] | V граємо=play | O у=in@verb-takes-preposition(грати,у) футбол=soccer | T щонеділі=every+sunday@form-of-word(неділя,щонеділі) .
      also: (S (V O T) / T S (V O) / O S (V T) / (T O) (S V) / V S (O T) / T V S O)
      not: щонеділі > неділя @form-of-word(неділя,щонеділі) / на щонеділі @word-not-needed(на) / о щонеділі @word-not-needed(о)
    saying-when.5:
      say: S він=he | V пише=write | T вночі=at+night@form-of-word(ніч,вночі) .
      also: (S V T)
      not: вночі > о ніч / о ночі @form-of-word(ніч,вночі) / о вночі @word-not-needed(о)
    saying-where.1:
      say: S Сара=sara | V працює=work | P в=in>at лікарні=hospital+LOCATIVE@location-case(LOCATIVE) .
      also: (S V P)
      not: лікарні > лікарня / лікарню / лікарнею @location-case(LOCATIVE)
    saying-where.2:
      say: S [ я=i ] | V живу=live | P біля=near річки=river+GENITIVE@preposition-takes-case(біля,GENITIVE) .
      also: (S V P)
      not: річки > річка / річці / річку @preposition-takes-case(біля,GENITIVE)
    saying-where.3:
      say: S ключі=key+PLURAL | P на=on столі=table+LOCATIVE@location-case(LOCATIVE) .
      also: P S
      not: на столі > на стола / на столом @location-case(LOCATIVE) / столі на @word-before-noun(на)
      notes: no-verb-be
    saying-where.4:
      say: S кішка=cat | V спить=sleep | P під=under ліжком=bed+INSTRUMENTAL@preposition-takes-case(під,INSTRUMENTAL) .
      also: (S V P)
      not: ліжком > ліжко / ліжку / ліжка @preposition-takes-case(під,INSTRUMENTAL)
    saying-where.5:
      say: S ми=we | P вдома=at+home@form-of-word(дім,вдома) .
      also: P S
      not: вдома > бути вдома @no-verb-be / на вдома @word-not-needed(на) / дому @form-of-word(дім,вдома)
      notes: no-verb-be
    story.1:
      say: S Омар=omar | V працює=work | P у=in>at школі=school+LOCATIVE .
    story.2:
      say: T сьогодні=today | S він=he | V прокидається=wake-up | Tb пізно=late-adv .
    story.3:
      say: S він=he | V снідає=eat:снідати+breakfast | P в=in автобусі=bus+LOCATIVE .
    story.4:
      say: T о=at восьмій=eight:восьмий годині=oclock | S@pronoun-early він=he | P у=in класі=classroom+LOCATIVE .
    story.5:
      say: L але=but | S дітей=child+GENITIVE@negation-case(GENITIVE) | P там=there | V немає=be+not .
    story.6:
      say: S Сара=sara | V телефонує=call | T о=at дев’ятій=nine:дев’ятий годині=oclock .
    story.7:
      say: X Омаре=omar+VOCATIVE@address-form , | T сьогодні=today | S@new-subject-last свято=holiday !
  questions:
    - Де снідає Омар? | В автобусі. | Удома. | У школі.
    - Коли телефонує Сара? | О дев’ятій. | О восьмій. | Уночі.

yes-and-no:
  title: Так і ні
  patterns:
    saying-no:
      name: Як заперечити
      shape:
        - S не V O
        - S не C
      notes: negation-with(не) negation-before-verb negation-case(GENITIVE)
      forms:
        - я розумію → я не розумію
        - їм м’ясо → не їм м’яса
        - п’ю каву → не п’ю кави
    yes-no-questions:
      name: Питання з відповіддю «так» чи «ні»
      shape:
        - S V O ?
        - чи S V O ?
      notes: question-by-intonation question-with(чи)
      forms:
        - ви говорите → ви говорите?
        - вони знають → чи вони знають?
  sentences:
    saying-no.1:
      say: S [ я=i ] | X не=not@negation-with(не) | V їм=eat | O м’яса=meat+GENITIVE@negation-case(GENITIVE) .
      also: (S (X-V O) / O (S X-V) / X V S O)
      not: не їм > ні їм @word-for-this-sense(не,ні) / немає їм @negation-with(не) / не їсти @verb-agrees
    saying-no.2:
      say: S Мія=mia | X не=not@negation-with(не) | V п’є=drink | O кави=coffee+GENITIVE@negation-case(GENITIVE) .
      also: (S (X-V O) / O (S X-V) / X V S O)
      not: не п’є кави > п’є кави не @negation-before-verb / ні п’є кави @word-for-this-sense(не,ні) / не п’є кава @negation-case(GENITIVE)
    saying-no.3:
      say: X вибачте=sorry , | S [ я=i ] | Xb не=not@negation-with(не) | V розумію=understand .
      also: X , (S Xb-V) / (S Xb-V) , X / S , X , Xb V
      not: не розумію > розумію не @negation-before-verb / ні розумію @word-for-this-sense(не,ні) / не розуміє @verb-agrees
    saying-no.4:
      say: S ми=we | X не=not@negation-with(не) | C туристи=tourist+PLURAL .
      also: X C S
      not: не туристи > туристи не @negation-before-denied / ні туристи @word-for-this-sense(не,ні) / немає туристи @negation-with(не)
      notes: no-verb-be
    saying-no.5:
      say: S телефон=phone | X не=not@negation-with(не) | P в=in сумці=bag+LOCATIVE .
      also: X P S
      notes: no-verb-be
    yes-no-questions.1:
      say: S [ ви=you:ви+POLITE@polite-you(ви) ] | V говорите=speak | M англійською=english+INSTRUMENTAL ?
      also: (S V M)
      not: говорите > говориш / говорити / говорять @verb-agrees
      notes: question-by-intonation
    yes-no-questions.2:
      say: E [ тобі=you+DATIVE@experiencer-case(DATIVE) ] | V потрібна=necessary>need | S допомога=help-noun ?
      also: (E V S)
      not: тобі потрібна > ти потрібна @experiencer-case(DATIVE) / тобі потрібен / тобі потрібне @word-agrees-with(потрібна,допомога)
      notes: question-by-intonation
    yes-no-questions.3:
      say: X [ чи=QUESTION@question-with(чи) ] | V зупиняється=stop | P тут=here | S потяг=train ?
      also: X (V P S)
      not: чи зупиняється > зупиняється чи @question-particle-first(чи) / чи зупинятися / чи зупиняються @verb-agrees
    yes-no-questions.4:
      say: S Лео=leo | P в=in>at готелі=hotel+LOCATIVE ?
      also: P S
      not: готелі > готелів / готелем / готеля @location-case(LOCATIVE)
      notes: question-by-intonation no-verb-be
    yes-no-questions.5:
      say: X [ чи=QUESTION@question-with(чи) ] | S вони=they | V знають=know | O адресу=address+ACCUSATIVE ?
      also: X (S (V O) / O (S V) / V S O)
      not: чи вони знають > вони знають чи @question-particle-first(чи) / чи вони знає / чи вони знати @verb-agrees
    story.1:
      say: S кішка=cat | X не=not | V їсть=eat , | L2 і=and | S2 пан_Сілва=mr-silva | V2 телефонує=call | R2 Сарі=sara+DATIVE .
      clauses: 2=main
    story.2:
      say: E кішці=cat+DATIVE | V потрібні=necessary>need | S ліки=medicine ?
    story.3:
      say: X вибачте=sorry , | S я=i | Xb не=not | V знаю=know .
    story.4:
      say: T увечері=in+evening | S Сара=sara | V бачить=see | P у=in саду=garden+LOCATIVE | O Тома=tom і=and кішку=cat .
    story.5:
      say: X Томе=tom+VOCATIVE , | S ти=you | V годуєш=feed | O кішку=cat ?
    story.6:
      say: X так=yes , | L і=and | S Мія=mia | Xb теж=also | V годує=feed | O кішку=cat .
    story.7:
      say: X пане_Сілво=mr-silva+VOCATIVE , | E кішці=cat+DATIVE | Xb не=not | V потрібен=necessary>need | S лікар=doctor !
  questions:
    - Де Сара бачить кішку? | У саду. | Під ліжком. | Біля річки.
    - Хто годує кішку? | Том і Мія. | Сара й Омар. | Лео й Ніна.

family:
  title: Сім’я
  patterns:
    having-something:
      name: Що в кого є
      shape:
        - S мати O
        - у E є S
        - у E немає S
      notes: have-with(мати) have-as-existence(є) absence-with(немає)
      forms:
        - я маю → у мене є
        - ви маєте → у вас є
        - вони мають → у них є
        - є машина → немає машини
    whose-it-is:
      name: Чиє це
      shape:
        - це мій C
        - S — C
      notes: possessive-agrees owner-case(GENITIVE) owner-after-thing
      forms:
        - мій брат, моя сім’я, моє місто, мої батьки
        - твій, твоя, твоє, твої
        - Сара → чоловік Сари
        - Омар → дружина Омара
  sentences:
    having-something.1:
      say: E у=at Тома=tom+GENITIVE | V [ є=exist>have@have-as-existence(є) ] | S собака=dog .
      also: (E V S)
      not: у Тома > у Том / у Томові @preposition-takes-case(у,GENITIVE) / Тома @word-needed(у)
    having-something.2:
      say: S [ я=i ] | V маю=have@have-with(мати) | O старшого_брата=older-brother+ACCUSATIVE@animate-object .
      also: (S (V O) / O (S V) / V S O)
      not: маю старшого_брата > маю старший_брат @animate-object / має старшого_брата @verb-agrees / є старшого_брата @have-with(маю)
    having-something.3:
      say: E у=at вас=you:ви+GENITIVE | V є=exist>have@have-as-existence(є) | S діти=child+PLURAL ?
      also: (E V S)
      not: у вас > у ви / у вам @preposition-takes-case(у,GENITIVE) / вас @word-needed(у)
    having-something.4:
      say: S вони=they | V мають=have@have-with(мати) | O доньку=daughter+ACCUSATIVE .
      also: (S (V O) / O (S V) / V S O)
      not: мають доньку > мають донька @object-case(ACCUSATIVE) / має доньку @verb-agrees / є доньку @have-with(мають)
    having-something.5:
      say: E у=at нас=we+GENITIVE | V немає=not+exist>not+have@absence-with(немає) | S машини=car+GENITIVE@negation-case(GENITIVE) .
      also: (E V S)
      not: немає машини > немає машина / немає машину @negation-case(GENITIVE) / не є машини @absence-with(немає)
    whose-it-is.1:
      say: S це=this:це | C моя=my@possessive-agrees сім’я=family .
      also: це сім’я моя.
      not: моя > мій / моє / мої @possessive-agrees
      notes: no-verb-be
    whose-it-is.2:
      say: S Омар=omar — | C чоловік=husband Сари=sara+GENITIVE@owner-case(GENITIVE) .
      also: C — S
      not: Сари > Сара / Сару / Сарою @owner-case(GENITIVE)
    whose-it-is.3:
      say: S це=this:це | C твоя=your@possessive-agrees парасолька=umbrella ?
      also:
        - твоя це парасолька?
        - це парасолька твоя?
      not: твоя > твій / твоє / твої @possessive-agrees
    whose-it-is.4:
      say: S її=her@word-never-changes(її) мати=mother — | C медсестра=nurse .
      also:
        - мати її — медсестра.
        - C — S
    whose-it-is.5:
      say: S наші=our@possessive-agrees батьки=parent | V мають=have | O ферму=farm+ACCUSATIVE .
      also:
        - (S (V O) / O (S V) / V S O)
        - батьки наші мають ферму.
      not: наші > наш / наша / наше @possessive-agrees
    story.1:
      say: S Мія=mia | V знаходить=find:знаходити | O фотографію=photo | P у=in книжці=book пана_Сілви=mr-silva+GENITIVE .
    story.2:
      say: P на=on>in фотографії=photo — | S@new-subject-last молодий=young чоловік=man на=on мотоциклі=motorcycle .
    story.3:
      say: S це=this:це | C ваш=your:ваш син=son ?
    story.4:
      say: X ні=no , | S це=this:це>that | C я=i !
    story.5:
      say: S мотоцикл=motorcycle | P у=in моєму=my гаражі=garage , | L2 і=and | E2 в=at мене=i+GENITIVE | V2 є=exist>have | S2 ключ=key .
      clauses: 2=main
    story.6:
      say: S ви=you:ви | V маєте=have | T сьогодні=today | O час=time ?
    story.7:
      say: T після_обіду=in+afternoon | S сусіди=neighbor | V бачать=see | O Мію=mia та=and:та пана_Сілву=mr-silva | P на=on мотоциклі=motorcycle !
  questions:
    - Де Мія знаходить фотографію? | У книжці. | У сумці. | У гаражі.
    - Хто цей чоловік на фотографії? | Пан Сілва. | Син пана Сілви. | Чоловік Сари.

at-home:
  title: Удома
  patterns:
    describing-things:
      name: Яке воно
      shape: S C
      notes: adjective-agrees no-verb-be
      forms:
        - будинок гарний
        - кухня гарна
        - вікно гарне
        - рушники гарні
    what-is-there:
      name: Що де є
      shape:
        - P є S
        - P немає S
      notes: existence-with(є) place-first absence-with(немає) negation-case(GENITIVE)
      forms:
        - є дерево → немає дерева
        - є молоко → немає молока
        - є чашки → немає чашок
  sentences:
    describing-things.1:
      say: S кухня=kitchen | C маленька=small+FEMININE@adjective-agrees .
      also: C S
      not: маленька > маленький / маленьке / маленькі @noun-gender(кухня,FEMININE)
      notes: no-verb-be
    describing-things.2:
      say: S вода=water | C холодна=cold+FEMININE@adjective-agrees .
      also: C S
      not: холодна > холодний / холодне / холодно @noun-gender(вода,FEMININE)
    describing-things.3:
      say: S ваш=your:ваш будинок=house | C прекрасний=beautiful:прекрасний+MASCULINE@adjective-agrees !
      also:
        - C S
        - будинок ваш прекрасний!
      not: прекрасний > прекрасна / прекрасне / прекрасно @noun-gender(будинок,MASCULINE)
    describing-things.4:
      say: S рушники=towel+PLURAL | C чисті=clean+PLURAL@adjective-agrees ?
      also: C S
      not: чисті > чистий / чиста / чисто @adjective-agrees
    describing-things.5:
      say: S [ я=i ] | M дуже=very | C втомлена=tired+FEMININE@form-matches-speaker .
      also: S (M C) / M S C / C S M
      not: втомлена > втомлений / втомлене / втомлені @form-matches-speaker
    what-is-there.1:
      say: P у=in саду=garden+LOCATIVE | V [ є=exist@existence-with(є) ] | S@new-subject-last дерево=tree .
      also:
        - P S V / V (P S)
        - S V P
      not: саду є > саду бути @existence-with(є) / сад є / садом є @location-case(LOCATIVE)
    what-is-there.2:
      say: P на=on полиці=shelf+LOCATIVE | V [ є=exist@existence-with(є) ] | S@new-subject-last чашки=cup+PLURAL .
      also: P S V / V (P S) / S V P
      not: є чашки > бути чашки @existence-with(є) / є чашок / є чашками @subject-case(NOMINATIVE)
    what-is-there.3:
      say: P у=in ванній=bathroom:ванна+LOCATIVE | V є=exist@existence-with(є) | S@new-subject-last душ=shower ?
      also: (P V S)
    what-is-there.4:
      say: P у=in холодильнику=fridge+LOCATIVE | V немає=not+exist>exist+none@absence-with(немає) | S@new-subject-last молока=milk+GENITIVE@negation-case(GENITIVE) .
      also: (P V S)
      not: немає молока > немає молоко @negation-case(GENITIVE) / не є молока / ні молока @absence-with(немає)
    what-is-there.5:
      say: P у=in моїй=my кімнаті=room+LOCATIVE | V [ є=exist@existence-with(є) ] | S@new-subject-last миша=mouse !
      also:
        - P S V / S V P
        - у кімнаті моїй є миша!
        - V P S
      not: миша > мишу / мишею / мишам @subject-case(NOMINATIVE)
    story.1:
      say: S квартира=apartment Мії=mia+GENITIVE | C гарна=nice , | L2 але=but | P2 там=there | V2 немає=not+exist>exist+none | S2 стільців=chair+GENITIVE .
      clauses: 2=main
    story.2:
      say: T сьогодні=today | E@pronoun-early в=at неї=she>her | S день_народження=birthday , | L2 а=and:а | S2 вона=she | C2 сама=alone .
      clauses: 2=main
    story.3:
      say: T увечері=in+evening | S вона=she | V чує=hear | O шум=noise .
    story.4:
      say: P за=behind>at дверима=door | S@new-subject-last люди=people !
    story.5:
      say: S це=this:це>they | C її=her сусіди=neighbor .
    story.6:
      say: S Том=tom | V приносить=bring:приносити | O торт=cake , | L2 і=and | S2 кожен=everyone:кожен | V2 приносить=bring:приносити | O2 стілець=chair .
      clauses: 2=main
    story.7:
      say: T тепер=now:тепер | S квартира=apartment | C повна=full людей=people , | L2 і=and | S2 Мія=mia | C2 щаслива=happy .
      clauses: 2=main
  questions:
    - Хто за дверима? | Сусіди Мії. | Батьки Мії. | Старший брат Мії.
    - Що приносить кожен? | Стілець. | Чашку. | Книжку.

food:
  title: Їжа
  patterns:
    liking-things:
      name: Що вам подобається
      shape:
        - S любити O
        - E подобається S
      notes: like-with(любити) liked-thing-is-subject(подобатися) experiencer-case(DATIVE)
      forms:
        - я люблю, ти любиш, вона любить, вони люблять
        - я → мені подобається
        - ми → нам подобається
    wanting-and-ordering:
      name: Бажання й замовлення
      shape:
        - S хотіти O
        - R O , будь_ласка
      notes: want-with(хотіти) object-case(ACCUSATIVE) request-with(будь_ласка)
      forms:
        - я хочу, ти хочеш, вона хоче
        - ми хочемо, ви хочете, вони хочуть
        - я хочу → я хотів би, я хотіла б
  sentences:
    liking-things.1:
      say: S [ я=i ] | V люблю=like:любити@like-with(любити) | O шоколад=chocolate .
      also: (S (V O) / O (S V) / V S O)
      not: люблю > любить / любити @verb-agrees / подобаюся @liked-thing-is-subject(подобатися)
    liking-things.2:
      say: S [ ти=you ] | V любиш=like:любити@like-with(любити) | O сир=cheese ?
      also: (S (V O) / O (S V) / V S O)
      not: любиш > любить / люблю @verb-agrees / подобаєшся @liked-thing-is-subject(подобатися)
    liking-things.3:
      say: S [ моя=my ] донька=daughter | X не=not | V любить=like:любити@like-with(любити) | O овочів=vegetable+GENITIVE@negation-case(GENITIVE) .
      also:
        - (S (X-V O) / O (S X-V) / X V S O)
        - донька моя не любить овочів.
    liking-things.4:
      say: E нам=we+DATIVE@experiencer-case(DATIVE) | V подобається=like@liked-thing-is-subject(подобатися) | S цей=this ресторан=restaurant .
      also:
        - (E V S)
        - ресторан цей нам подобається.
      not: нам подобається > ми подобається @experiencer-case(DATIVE) / ми подобаємося / нам подобаються @liked-thing-is-subject(подобатися)
    liking-things.5:
      say: S діти=child+PLURAL | V обожнюють=love:обожнювати@like-with(обожнювати) | O морозиво=ice-cream .
      also: (S (V O) / O (S V) / V S O)
      not: діти обожнюють > дітям обожнюють @like-with(обожнювати) / діти обожнює / діти обожнювати @verb-agrees
    wanting-and-ordering.1:
      say: S [ я=i ] | V хочу=want@want-with(хотіти) | O бутерброд=sandwich .
      also: (S (V O) / O (S V) / V S O)
      not: хочу > хоче / хотіти / хочеш @verb-agrees
    wanting-and-ordering.2:
      say: S [ ви=you:ви+POLITE ] | V хочете=want@want-with(хотіти) | O цукру=sugar+GENITIVE@partitive-amount(цукру) ?
      also: (S (V O) / O (S V) / V S O)
      not: хочете > хочеш / хочуть / хотіти @verb-agrees
    wanting-and-ordering.3:
      say: S вона=she | X не=not | V хоче=want@want-with(хотіти) | O рису=rice+GENITIVE@negation-case(GENITIVE) .
      also: (S (X-V O) / O (S X-V) / X V S O)
      not: хоче рису > хочу рису / хочуть рису @verb-agrees / хоче рисом @negation-case(GENITIVE)
    wanting-and-ordering.4:
      say: R@pronoun-early [ мені=i+DATIVE@receiver-case(DATIVE) ] | O@focus-last салат=salad , | X будь_ласка=please@request-with(будь_ласка) .
      also: R , X , O / X , (R O) / O R , X
      not: мені салат > я салат / мене салат @receiver-case(DATIVE) / мені салатом @object-case(ACCUSATIVE)
      notes: left-unsaid
    wanting-and-ordering.5:
      say: S ми=we | V хотіли=want б=CONDITIONAL@soften-with(б) | O соку=juice+GENITIVE@partitive-amount(соку) , | X [ будь_ласка=please ] .
      also:
        - X , S V O / S V , X , O / S O V , X
        - ми б хотіли соку, будь ласка.
        - будь ласка, ми б хотіли соку.
        - ми б хотіли, будь ласка, соку.
        - V O , X / X , V O ~S
    story.1:
      say: S Сара=sara | C голодна=hungry | L2 і=and | V2 хоче=want | O2 супу=soup+GENITIVE .
      clauses: 2=main
    story.2:
      say: S Омар=omar | V готує=cook , | L2 але=but | S2 його=his суп=soup | C2 дуже=very солоний=salty .
      clauses: 2=main
    story.3:
      say: E тобі=you+DATIVE | V подобається=like | S мій=my суп=soup ?
    story.4:
      say: E мені=i+DATIVE | V подобається=like | S миска=bowl .
    story.5:
      say: S Омар=omar | V куштує=taste-verb | O суп=soup | L2 і=and | V2 телефонує=call | P2 в=to:у ресторан=restaurant .
      clauses: 2=main
    story.6:
      say: S ми=we | V хотіли=want б=CONDITIONAL | Vb замовити=order | O піцу=pizza .
    story.7:
      say: S офіціант=waiter | T уже=already | V знає=know | O їхню=their адресу=address .
  questions:
    - Що подобається Сарі? | Миска. | Суп. | Хліб.
    - Що замовляє Омар? | Піцу. | Салат. | Рис.

shopping:
  title: Покупки
  patterns:
    what-kind:
      name: Який саме
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - білий, біла, біле, білі
        - біла сорочка → хочу білу сорочку
        - новий черевик → нові черевики
    counting-and-amounts:
      name: Лічба й кількість
      shape:
        - S V три O
        - P багато S
      notes: number-takes-form(три,PLURAL) number-takes-form(шість,GENITIVE) number-takes-form(багато,GENITIVE)
      forms:
        - один помідор → три помідори → шість помідорів
        - одна пляшка → дві пляшки → п’ять пляшок
        - гроші → трохи грошей
  sentences:
    what-kind.1:
      say: S [ я=i ] | V хочу=want | O білу=white+ACCUSATIVE@adjective-agrees сорочку=shirt+ACCUSATIVE .
      also:
        - (S (V O) / O (S V) / V S O)
        - я хочу сорочку білу.
        - сорочку я хочу білу.
      not: білу > біла / білий / біле @adjective-agrees
    what-kind.2:
      say: E Ніні=nina+DATIVE | V потрібні=necessary>need | S нові=new+PLURAL@adjective-agrees черевики=shoe+PLURAL .
      also:
        - (E V S)
        - Ніні потрібні черевики нові.
      not: нові > новий / нова / нових @adjective-agrees
    what-kind.3:
      say: E у=at вас=you:ви+GENITIVE | V є=exist>have | S велика=big+FEMININE@adjective-agrees коробка=box ?
      also:
        - (E V S)
        - у вас є коробка велика?
      not: велика > великий / велике / велику @adjective-agrees
    what-kind.4:
      say: E їй=she+DATIVE | V подобається=like | S червона=red+FEMININE@adjective-before-noun сукня=dress .
      also:
        - (E V S)
        - їй подобається сукня червона.
      not: червона > червону / червоний / червоне @adjective-agrees
    what-kind.5:
      say: S це=this:це>that | C хороша=good:хороший+FEMININE@adjective-agrees ціна=price .
      also:
        - це ціна хороша.
        - хороша це ціна.
        - хороша ціна.
        - ціна хороша.
    counting-and-amounts.1:
      say: S Том=tom | V купує=buy:купувати | O три=three помідори=tomato+PLURAL@number-takes-form(три,PLURAL) .
      also: (S (V O) / O (S V) / V S O)
      not: помідори > помідор / помідора @number-takes-form(три,PLURAL) / помідорами @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: E нам=we+DATIVE | V потрібно=necessary>need | S шість=six яєць=egg+PLURAL+GENITIVE@number-takes-form(шість,GENITIVE) .
      also:
        - (E V S)
        - яєць нам потрібно шість.
      not: яєць > яйця / яйце / яйцями @number-takes-form(шість,GENITIVE)
    counting-and-amounts.3:
      say: S я=i | V хотів=want би=CONDITIONAL | O дві=two+FEMININE@word-agrees-with(дві,пляшка) пляшки=bottle+PLURAL води=water+GENITIVE .
      also:
        - O S V / S O V
        - я би хотів дві пляшки води.
        - V O ~S
        - я хотів би води дві пляшки.
      not: дві пляшки води > два пляшки води @noun-gender(пляшка,FEMININE) / дві пляшка води @number-takes-form(дві,PLURAL) / дві пляшки вода @number-takes-form(пляшка,GENITIVE)
    counting-and-amounts.4:
      say: P на=on цій=this вулиці=street+LOCATIVE | V [ є=exist ] | S@new-subject-last багато=many магазинів=store+PLURAL+GENITIVE@number-takes-form(багато,GENITIVE) .
      also:
        - (S V) P
        - магазинів на цій вулиці багато.
        - на цій вулиці магазинів багато.
        - V P S
      not: магазинів > магазини / магазин / магазинах @number-takes-form(багато,GENITIVE)
    counting-and-amounts.5:
      say: S [ я=i ] | V маю=have | O трохи=a-little грошей=money+GENITIVE@number-takes-form(трохи,GENITIVE) .
      also:
        - (S (V O) / O (S V) / V S O)
        - я маю грошей трохи.
        - грошей я трохи маю.
        - грошей я маю трохи.
    story.1:
      say: S Лео=leo | V хоче=want | O нове=new пальто=coat .
    story.2:
      say: S вони=they>he з=with>and Мією=mia | P в=in дорогому=expensive магазині=store .
    story.3:
      say: S Лео=leo | V приміряє=try-on | O п’ять=five чорних=black пальт=coat+GENITIVE і=and чотири=four сині=blue .
    story.4:
      say: S@topic-first ці=this пальта=coat | E йому=he+DATIVE | X не=not | V подобаються=like .
    story.5:
      say: T потім=then | S він=he | V бачить=see | P на=on стільці=chair | O коричневе=brown пальто=coat .
    story.6:
      say: S я=i | V хочу=want | O це=this гарне=beautiful пальто=coat !
    story.7:
      say: X Лео=leo+VOCATIVE , | S це=this:це>that | C твоє=your старе=old пальто=coat .
  questions:
    - Скільки чорних пальт приміряє Лео? | П’ять. | Чотири. | Два.
    - Яке пальто подобається Лео? | Його старе пальто. | Синє пальто. | Пальто Мії.

getting-to-know-you:
  title: Знайомство
  patterns:
    asking-what-who:
      name: Питання «що?» і «хто?»
      shape:
        - що S V ?
        - хто V O ?
      notes: question-word-first fixed-expression(як_вас_звати)
      forms:
        - хто → кого, кому
        - що → чого, чому
    asking-where-when:
      name: Питання «де?» і «коли?»
      shape:
        - де S V ?
        - коли V S ?
        - де S ?
      notes: question-word-first no-verb-be
  sentences:
    asking-what-who.1:
      say: O що=what | S [ ти=you ] | V вивчаєш=study ?
      also: S O V / O V S
      not: що ти вивчаєш > хто ти вивчаєш @animate-or-thing(хто,що) / що ти вивчає / що ти вивчати @verb-agrees
    asking-what-who.2:
      say: M як=how>what@fixed-expression(як_вас_звати) | O вас=you:ви+ACCUSATIVE>your | V звати=call-name:звати>name ?
      also:
        - O M V / M V O
        - V O M / O V M
      not: як вас > що вас / як ви / як ваш @fixed-expression(як_вас_звати)
    asking-what-who.3:
      say: C хто=who | S та=that висока=tall жінка=woman ?
      also: S — C
      not: хто та > що та @animate-or-thing(хто,що) / кого та @form-needed(NOMINATIVE) / хто той @noun-gender(жінка,FEMININE)
      notes: no-verb-be
    asking-what-who.4:
      say: O що=what | V означає=mean | S це=this слово=word ?
      also: O S V / S O V
      not: що означає > хто означає @animate-or-thing(хто,що) / що означати / що означають @verb-agrees
    asking-what-who.5:
      say: S хто=who | V має=have | O запитання=question ?
      also: S O V / O S V
    asking-where-when.1:
      say: P де=where | S [ ти=you ] | V живеш=live ?
      also:
        - S P V / P V S / V S P
        - S V P
      not: де ти живеш > куди ти живеш @word-for-this-sense(де,куди) / де ти живе / де ти жити @verb-agrees
    asking-where-when.2:
      say: T коли=when | V починається=start:починатися@transitive-pair(починатися,починати) | S вечірка=party ?
      also: T S V / S T V
      not: починається > починає @transitive-pair(починатися,починати) / починаються / починатися @verb-agrees
    asking-where-when.3:
      say: P де=where | S@focus-last туалет=restroom ?
      also: S P
      not: де туалет > куди туалет @word-for-this-sense(де,куди) / де бути туалет @no-verb-be / де туалеті @subject-case(NOMINATIVE)
      notes: no-verb-be
    asking-where-when.4:
      say: T коли=when | V зачиняється=close:зачинятися | S бібліотека=library ?
      also: T S V / S T V
      not: бібліотека > бібліотеку / бібліотеці / бібліотекою @subject-case(NOMINATIVE)
    asking-where-when.5:
      say: P де=where | S@focus-last наші=our гості=guest+PLURAL ?
      also:
        - S P
        - де гості наші?
        - гості наші де?
      notes: no-verb-be
    story.1:
      say: P у=in потязі=train | S Лео=leo | V розмовляє=talk | M з=with жінкою=woman .
    story.2:
      say: P де=where | S ви=you:ви | V працюєте=work ?
    story.3:
      say: S я=i | V працюю=work | P в=in офісі=office | Pb біля=near старого=old мосту=bridge .
    story.4:
      say: S моя=my молодша_сестра=younger-sister | X теж=also | P там=there | V працює=work , | L2 і=and | S2 її=her начальниця=boss:начальниця | C2 дуже=very сувора=strict !
      clauses: 2=main
    story.5:
      say: M як=how>what | V звати=call-name:звати>name | O вашу=your:ваш молодшу_сестру=younger-sister ?
    story.6:
      say: O її=she>her | V звати=call-name:звати>name | C Мія=mia .
    story.7:
      say: S я=i | C її=her дуже=very сувора=strict начальниця=boss:начальниця .
  questions:
    - Де офіс? | Біля мосту. | Біля бібліотеки. | Біля готелю.
    - Хто ця жінка в потязі? | Начальниця Мії. | Лікарка Мії. | Сусідка Мії.

in-town:
  title: У місті
  patterns:
    going-and-coming:
      name: Куди і звідки
      shape:
        - S V на P
        - S V до P
        - S V з P
      notes: destination-case(ACCUSATIVE) preposition-takes-case(до,GENITIVE) source-marker(з)
      forms:
        - ринок → на ринок
        - аеропорт → до аеропорту
        - Париж → з Парижа
        - іду зараз → ходжу щодня
    giving-instructions:
      name: Вказівки
      shape:
        - V O , будь_ласка
        - не V O
      notes: command-form form-matches-listener negative-command-with(не)
      forms:
        - відчинити → відчини, відчиніть
        - зачекати → зачекай, зачекайте
        - забути → не забудь, не забудьте
  sentences:
    going-and-coming.1:
      say: S Том=tom | V іде=go | P на=to:на@destination-marker(на) ринок=market+ACCUSATIVE .
      also: (S V P)
      not: на ринок > на ринком @destination-case(ACCUSATIVE) / до ринок @preposition-takes-case(до,GENITIVE) / ринок @word-needed(на)
    going-and-coming.2:
      say: S цей=this потяг=train | V прибуває=come:прибувати | P з=from@source-marker(з) Парижа=paris+GENITIVE .
      also: (S V P)
      not: Парижа > Париж / Парижі / Парижеві @source-case(GENITIVE)
    going-and-coming.3:
      say: S цей=this автобус=bus | V їде=go:їхати | P до=to@destination-marker(до) аеропорту=airport+GENITIVE ?
      also: (S V P)
      not: аеропорту > аеропорт / аеропорті / аеропортом @preposition-takes-case(до,GENITIVE)
    going-and-coming.4:
      say: T щосуботи=every+saturday | S [ ми=we ] | V ходимо=go:ходити@motion-verb-kind(ходити) | P на=to:на@destination-marker(на) пляж=beach+ACCUSATIVE .
      also: (S (V P T) / T S (V P) / P S (V T) / (T P) (S V) / V S (P T) / T V S P)
      not: на пляж > на пляжем @destination-case(ACCUSATIVE) / до пляж @preposition-takes-case(до,GENITIVE) / пляж @word-needed(на)
    going-and-coming.5:
      say: S [ я=i ] | V ходжу=go:ходити>walk | M [ пішки=walk+PART ] | P від=from@source-marker(від) вокзалу=station+GENITIVE | Pb до=to офісу=office+GENITIVE .
      also: S (V M P-Pb) / P Pb S (V M) / S (V M) Pb P / S V Pb P M / (P S) (V M Pb) / Pb S (V M P)
    giving-instructions.1:
      say: V відчиніть=open:відчинити+IMPERATIVE@command-form | O двері=door , | X [ будь_ласка=please ] .
      also: X , (V O) / V , X , O / O V , X / O , X , V
      not: відчиніть > відчини @form-matches-listener / відчиняєте / відчинить @command-form
    giving-instructions.2:
      say: P на=on>at розі=corner+LOCATIVE@stem-changes(ріг) | V поверніть=turn+IMPERATIVE@command-form | Pb праворуч=right-direction .
      also: (P V Pb)
      not: поверніть > поверни @form-matches-listener / поверне / повернуть @command-form
    giving-instructions.3:
      say: V подивися=look:подивитися+IMPERATIVE@command-form | O на=on>at карту=map+ACCUSATIVE .
      also: O V
      not: подивися на карту > подивіться на карту @form-matches-listener / подивися на карта / подивися на картою @preposition-takes-case(на,ACCUSATIVE)
    giving-instructions.4:
      say: X не=not@negative-command-with(не) | V забудь=forget+IMPERATIVE | O [ свій=your:свій@own-possessive(свій) ] квиток=ticket !
      also:
        - O X V
        - квиток свій не забудь!
        - не забудь квиток свій!
      not: не забудь > ні забудь / немає забудь @negative-command-with(не) / не забудьте @form-matches-listener
    giving-instructions.5:
      say: V зачекайте=wait:зачекати+IMPERATIVE@command-form | P тут=here , | X [ будь_ласка=please ] .
      also: X , (V P) / V , X , P / P V , X
    story.1:
      say: S Мія=mia | V йде=go | P в=to:у парк=park | M із=with собакою=dog Тома=tom+GENITIVE .
    story.2:
      say: S вона=she | V забуває=forget:забувати | O дорогу=way-route додому=to+home | L2 і=and | V2 телефонує=call | R2 Томові=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: X не=not | V хвилюйся=worry+IMPERATIVE , | V2 іди=go+IMPERATIVE>follow | P2 за=behind собакою=dog .
      clauses: 2=main
    story.4:
      say: S собака=dog | V біжить=run | P із=from парку=park | Pb на=to:на ринок=market .
    story.5:
      say: P там=there | S собака=dog | V сидить=sit | L2 і=and | V2 дивиться=look | O2 на=on>at велику=big кістку=bone .
      clauses: 2=main
    story.6:
      say: S Мія=mia | V чекає=wait | T десять=ten хвилин=minute , | L2 а=and:а | T2 потім=then | V2 купує=buy:купувати | O2 кістку=bone .
      clauses: 2=main
    story.7:
      say: T тепер=now:тепер | S собака=dog | V пам’ятає=remember | O дорогу=way-route додому=to+home !
  questions:
    - Куди біжить собака? | На ринок. | На вокзал. | На пляж.
    - Що купує Мія? | Кістку. | Карту. | Квиток.

free-time:
  title: Дозвілля
  patterns:
    being-able:
      name: Що ви вмієте й можете
      shape:
        - S вміти V
        - S могти V
      notes: skill-or-possibility(вміти,могти) verb-form-after(вміти,INFINITIVE)
      forms:
        - я вмію, ти вмієш, він уміє
        - я можу, ти можеш, ми можемо
    how-often:
      name: Як часто
      shape:
        - S часто V
        - S V щодня
      notes: frequency-before-verb present-for-habit
      forms:
        - завжди, часто, іноді
        - день → щодня
        - тиждень → раз на тиждень
  sentences:
    being-able.1:
      say: S [ я=i ] | V вмію=can:вміти@skill-or-possibility(вміти,могти) | Vb плавати=swim+INFINITIVE .
      also: S Vb V / Vb (S V) / V S Vb
      not: вмію плавати > вмію плаваю @verb-form-after(вмію,INFINITIVE) / вміє плавати / вміти плавати @verb-agrees
    being-able.2:
      say: S Омар=omar | V уміє=can:вміти@skill-or-possibility(вміти,могти) | Vb грати=play-music+INFINITIVE | O на=on@verb-takes-preposition(грати,на) гітарі=guitar+LOCATIVE .
      also: S (V Vb O) / O (S V Vb) / Vb O (S V)
      not: грати на гітарі > грає на гітарі @verb-form-after(уміє,INFINITIVE) / грати гітару / грати в гітарі @verb-takes-preposition(грати,на)
    being-able.3:
      say: S [ ти=you ] | V вмієш=can:вміти@ability-with(вміти) | Vb танцювати=dance+INFINITIVE ?
      also: S Vb V / Vb S V / V S Vb
      not: вмієш танцювати > вмієш танцює @verb-form-after(вмієш,INFINITIVE) / вміє танцювати / вміти танцювати @verb-agrees
    being-able.4:
      say: S [ мій=my ] батько=father | X не=not | V вміє=can:вміти@ability-with(вміти) | Vb співати=sing+INFINITIVE .
      also:
        - (S X-V Vb)
        - батько мій не вміє співати.
    being-able.5:
      say: S [ ми=we ] | V можемо=can@skill-or-possibility(вміти,могти) | Vb прийти=come+INFINITIVE | T завтра=tomorrow .
      also: (S T) (V Vb) / S V T Vb / S Vb V T / Vb S V T / (Vb T) S V
      not: можемо прийти > вміємо прийти @skill-or-possibility(вміти,могти) / можемо прийде @verb-form-after(можемо,INFINITIVE) / можуть прийти @verb-agrees
    how-often.1:
      say: S Лео=leo | T часто=often | V подорожує=travel@present-for-habit .
      also: (S T V)
      not: часто подорожує > частий подорожує @form-needed(ADVERBIAL) / часто подорожувати / часто подорожую @verb-agrees
    how-often.2:
      say: S [ я=i ] | V читаю=read@present-for-habit | T щодня=every+day@form-of-word(день,щодня) .
      also: (S V T)
      not: читаю щодня > прочитаю щодня @form-needed(IMPERFECTIVE) / читаю у щодня @word-not-needed(у) / читаю кожен щодня @word-not-needed(кожен)
    how-often.3:
      say: S [ ми=we ] | T іноді=sometimes | V дивимося=watch@present-for-habit | O старі=old фільми=movie+PLURAL .
      also: (S T) (V O) / S V T O / S V O T / O S (T V) / S O T V
    how-often.4:
      say: S вона=she | T завжди=always | V слухає=listen@verb-takes-direct-object(слухати) | O музику=music+ACCUSATIVE | P в=in машині=car+LOCATIVE .
      also: S T (V O P) / (S P) T (V O) / S V O (P T) / S V T O P / (S O) T V P / O (S P) T V / O S V (P T) / P S V O T / T S V O P / T P S V O
      not: слухає музику > послухати музику @present-for-habit / слухає до музику @verb-takes-direct-object(слухати) / слухає музика @object-case(ACCUSATIVE)
    how-often.5:
      say: S вони=they | V грають=play | O у=in теніс=tennis | T раз=once на=on>every@fixed-expression(раз_на_тиждень) тиждень=week .
      also: (S (V O T) / T S (V O) / O S (V T) / (T O) (S V) / V S (O T) / T V S O)
      not: раз на тиждень > раз на тижня / разом на тиждень / раз тиждень @fixed-expression(раз_на_тиждень)
    story.1:
      say: S Ніна=nina | T часто=often | V ходить=go:ходити | P на=to:на річку=river , | L2 але=but | X2 не=not | V2 вміє=can:вміти | V2b плавати=swim .
      clauses: 2=main
    story.2:
      say: S пан_Сілва=mr-silva | V плаває=swim | P там=there | T щоранку=every+morning .
    story.3:
      say: S ви=you:ви | V можете=can | O мене=i | Vb навчити=teach ?
    story.4:
      say: "X так=yes , | L але=but | E мені=i+DATIVE | Xb теж=also | V потрібна=necessary>need | S допомога=help-noun : | S2 я=i | X2 не=not | V2 вмію=can:вміти | V2b надсилати=send:надсилати | O2 фотографії=photo ."
      clauses: 2=main
    story.5:
      say: T щосуботи=every+saturday | S вони=they | V тренуються=practice-verb | M разом=together .
    story.6:
      say: T тепер=now:тепер | S Ніна=nina | V вміє=can:вміти | Vb плавати=swim .
    story.7:
      say: L а=and:а | S пан_Сілва=mr-silva | T щодня=every+day | V надсилає=send:надсилати | O двадцять=twenty фотографій=photo своєї=his:свій кішки=cat !
  questions:
    - Як часто Ніна й пан Сілва тренуються разом? | Щосуботи. | Щоранку. | Щонеділі.
    - Що на фотографіях пана Сілви? | Його кішка. | Його сад. | Річка.
