first-sentences:
  title: Первые предложения
  patterns:
    who-does-what:
      name: Кто что делает
      shape:
        - S V O
        - E нужен S
      notes: subject-before-verb verb-agrees object-case(ACCUSATIVE)
      forms:
        - пить → я пью, ты пьёшь, она пьёт, они пьют
        - чай → чай, рыба → рыбу
        - мы → нам нужен, нужна, нужно, нужны
    who-someone-is:
      name: Кто есть кто
      shape:
        - S C
        - S — C
      notes: no-verb-be subject-before-complement
      forms:
        - студент → студентка
        - сосед → соседи
  sentences:
    who-does-what.1:
      say: S Мия=mia | V пьёт=drink@verb-agrees | O чай=tea .
      also: S (V O) / O (S V)
      not: пьёт > пью / пить / пьют @verb-agrees
    who-does-what.2:
      say: S я=i | V говорю=speak@verb-agrees | M по-английски=english+ADVERBIAL .
      also:
        - S M V / M (S V) / V S M
        - V M ~S
      not: говорю > говорит / говорить / говоришь @verb-agrees
    who-does-what.3:
      say: E нам=we+DATIVE@experiencer-case(DATIVE) | V нужно=need@liked-thing-is-subject(нужен) | S такси=taxi .
      also: E S V / S (E V)
      not: нам нужно > мы нужно / нас нужно @experiencer-case(DATIVE) / нам нужна @noun-gender(такси,NEUTER)
    who-does-what.4:
      say: S Омар=omar | V покупает=buy@verb-agrees | O хлеб=bread .
      also: S (V O) / O (S V)
      not: покупает хлеб > покупаю хлеб / покупать хлеб @verb-agrees / покупает хлебом @object-case(ACCUSATIVE)
    who-does-what.5:
      say: S дети=child+PLURAL | V едят=eat@verb-agrees | O яблоки=apple+PLURAL .
      also: S (V O) / O (S V)
      not: едят > ест / едим / ем @verb-agrees
    who-someone-is.1:
      say: S Сара=sara — | C врач=doctor@no-verb-be .
      also: C — S
      not: врач > быть врач @no-verb-be / врача / врачу @form-needed(NOMINATIVE)
      notes: no-verb-be
    who-someone-is.2:
      say: S я=i | C студентка=student:студентка+FEMININE@form-matches-speaker .
      not: студентка > быть студентка @no-verb-be / студентку / студенткой @form-needed(NOMINATIVE)
      notes: no-verb-be
    who-someone-is.3:
      say: S он=he | C учитель=teacher@no-verb-be .
      not: учитель > быть учитель @no-verb-be / учителя / учителю @form-needed(NOMINATIVE)
      notes: no-verb-be
    who-someone-is.4:
      say: S мы=we | C соседи=neighbor+PLURAL@plural-form .
      not: соседи > быть соседи @no-verb-be / сосед @plural-form / соседей @form-needed(NOMINATIVE)
      notes: no-verb-be
    who-someone-is.5:
      say: S ты=you | C художница=artist:художница+FEMININE@form-matches-listener !
      not: художница > быть художница @no-verb-be / художницу / художнице @form-needed(NOMINATIVE)
      notes: no-verb-be
    story.1:
      say: S Том=tom и=and Мия=mia — | C соседи=neighbor .
    story.2:
      say: S Том=tom | V готовит=cook | O рыбу=fish .
    story.3:
      say: S Мия=mia | V открывает=open | O окно=window .
    story.4:
      say: S кошка=cat | V крадёт=steal | O рыбу=fish !
    story.5:
      say: S Том=tom и=and Мия=mia | V смеются=laugh .
    story.6:
      say: S они=they | V едят=eat | O хлеб=bread .
    story.7:
      say: T теперь=now:теперь | S они=they | C друзья=friend .
  questions:
    - Кто открывает окно? | Мия. | Том. | Кошка.
    - Что едят Том и Мия? | Хлеб. | Рыбу. | Яблоки.

daily-life:
  title: Повседневная жизнь
  patterns:
    saying-when:
      name: Как сказать, когда
      shape:
        - T S V
        - S V T
      notes: time-first focus-last time-marker(в)
      forms:
        - утро → утром, ночь → ночью
        - девять часов → в девять часов
        - воскресенье → по воскресеньям
    saying-where:
      name: Как сказать, где
      shape:
        - S V P
        - S P
      notes: place-after-verb location-case(PREPOSITIONAL) no-verb-be
      forms:
        - больница → в больнице
        - стол → на столе
        - река → около реки
        - кровать → под кроватью
  sentences:
    saying-when.1:
      say: T утром=morning+in@time-case(INSTRUMENTAL) | S Нина=nina | V бегает=run:бегать .
      also: S (V T) / T V S / V S T
      not: утром > утро / утру @time-case(INSTRUMENTAL) / в утром @word-not-needed(в)
    saying-when.2:
      say: S я=i | T сегодня=today@word-never-changes(сегодня) | V работаю=work .
      also:
        - S V T / T (S V) / V S T
        - (T V) ~S
      not: сегодня работаю > в сегодня работаю @word-not-needed(в) / сегодня работает / сегодня работать @verb-agrees
    saying-when.3:
      say: S банк=bank | V открывается=open:открываться | T@focus-last в=at@time-marker(в) девять=nine [ часов=oclock ] .
      also: S T V / T (S V) / V S T
      not: в девять часов > девять часов в @word-before-word(в,девять) / у девять часов @time-marker(в) / в девять часы @number-takes-form(девять,GENITIVE)
    saying-when.4:
      say: T по=on:по@preposition-takes-case(по,DATIVE) воскресеньям=sunday+PLURAL | S мы=we | V играем=play | O в=in@verb-takes-preposition(играть,в) футбол=soccer .
      also:
        - S (V O T) / O S (V T) / T S (V O)
        - (T V-O) ~S
      not: по воскресеньям > по воскресенья / по воскресеньях @preposition-takes-case(по,DATIVE) / воскресеньям по @word-before-noun(по)
    saying-when.5:
      say: S он=he | V пишет=write | T@focus-last ночью=night+at@time-case(INSTRUMENTAL) .
      also: S T V / T (S V) / V S T
      not: ночью > в ночью @word-not-needed(в) / на ночью @word-not-needed(на) / ночей @time-case(INSTRUMENTAL)
    saying-where.1:
      say: S Сара=sara | V работает=work | P в=at больнице=hospital+PREPOSITIONAL@location-case(PREPOSITIONAL) .
      also: S P V / P (S V) / V S P
      not: в больнице > в больница / в больницу @location-case(PREPOSITIONAL) / больнице в @word-before-noun(в)
    saying-where.2:
      say: S я=i | V живу=live | P около=near@preposition-takes-case(около,GENITIVE) реки=river+GENITIVE .
      also:
        - S P V / P (S V) / V S P
        - V P ~S
      not: реки > река / реке / реку @preposition-takes-case(около,GENITIVE)
    saying-where.3:
      say: S ключи=key+PLURAL | P на=on столе=table+PREPOSITIONAL@location-case(PREPOSITIONAL) .
      also: P S
      not: на столе > на стола / на столом @location-case(PREPOSITIONAL) / столе на @word-before-noun(на)
      notes: no-verb-be
    saying-where.4:
      say: S кошка=cat | V спит=sleep | P под=under@preposition-takes-case(под,INSTRUMENTAL) кроватью=bed+INSTRUMENTAL .
      also: S P V / P (S V) / V S P
      not: под кроватью > под кровать / под кровати @preposition-takes-case(под,INSTRUMENTAL) / кроватью под @word-before-noun(под)
    saying-where.5:
      say: S мы=we | P дома=home:дома+at@place-marker(дома) .
      also: P S
      not: дома > в дома @word-not-needed(в) / на дома @word-not-needed(на) / быть дома @no-verb-be
      notes: no-verb-be
    story.1:
      say: S Омар=omar | V работает=work | P в=at школе=school .
    story.2:
      say: T сегодня=today | S он=he | V просыпается=wake-up | Tb поздно=late-adv .
    story.3:
      say: S он=he | V завтракает=eat:завтракать+breakfast | P в=in>on автобусе=bus .
    story.4:
      say: T в=at восемь=eight часов=oclock | S@no-verb-be он=he | Tb уже=already | P в=in классе=classroom .
    story.5:
      say: L но=but | S детей=child+GENITIVE@negation-case(GENITIVE) | P там=there | V нет=not:нет+be .
    story.6:
      say: T в=at девять=nine часов=oclock | V звонит=call | S@new-subject-last Сара=sara .
    story.7:
      say: X Омар=omar , | T сегодня=today | S@new-subject-last праздник=holiday !
  questions:
    - Где Омар завтракает? | В автобусе. | Дома. | В школе.
    - Когда звонит Сара? | В девять часов. | В восемь часов. | Ночью.

yes-and-no:
  title: Да и нет
  patterns:
    saying-no:
      name: Как сказать «нет»
      shape:
        - S не V O
        - S не C
      notes: negation-with(не) negation-before-denied
      forms:
        - я ем → я не ем
        - мы туристы → мы не туристы
    yes-no-questions:
      name: Вопросы с ответом «да» или «нет»
      shape:
        - S V O ?
        - S P ?
      notes: question-by-intonation polite-you(вы)
      forms:
        - Он дома. → Он дома?
        - ты говоришь → вы говорите
  sentences:
    saying-no.1:
      say: S я=i | V не=not@negation-before-verb ем=eat | O мясо=meat .
      also:
        - S O V / O S V / V S O
        - (V O) ~S
      not: не ем мясо > нет ем мясо @word-for-this-sense(не,нет) / ем мясо не @negation-before-verb / не ест мясо @verb-agrees
    saying-no.2:
      say: S Мия=mia | V не=not@negation-before-verb пьёт=drink | O кофе=coffee .
      also: S (V O) / O (S V)
      not: не пьёт кофе > нет пьёт кофе @word-for-this-sense(не,нет) / пьёт кофе не @negation-before-verb / не пить кофе @verb-agrees
    saying-no.3:
      say: X извините=sorry , | S [ я=i ] | V не=not@negation-before-verb понимаю=understand .
      also: S V , X
      not: не понимаю > понимаю не @negation-before-verb / нет понимаю @word-for-this-sense(не,нет) / не понимает @verb-agrees
    saying-no.4:
      say: S мы=we | C не=not@negation-before-denied туристы=tourist+PLURAL .
      not: не туристы > нет туристы @word-for-this-sense(не,нет) / туристы не @negation-before-denied / не быть туристы @no-verb-be
      notes: no-verb-be
    saying-no.5:
      say: S телефон=phone | P не=not@negation-before-denied в=in сумке=bag .
      also: P S
      notes: no-verb-be
    yes-no-questions.1:
      say: S вы=you:вы+POLITE@polite-you(вы) | V говорите=speak@question-by-intonation | M по-английски=english+ADVERBIAL ?
      also:
        - S M V / M S V / V S M
        - (V M) ~S
      not: говорите > говоришь / говорить @verb-agrees / делаете говорить @question-by-intonation
    yes-no-questions.2:
      say: E [ тебе=you+DATIVE ] | V нужна=need@question-by-intonation | S помощь=help-noun ?
      also: E S V / S E V / V E S
      not: тебе нужна > ты нужна @experiencer-case(DATIVE) / тебе нужен @noun-gender(помощь,FEMININE) / есть тебе нужна @question-by-intonation
    yes-no-questions.3:
      say: S поезд=train | P здесь=here | V останавливается=stop@question-by-intonation ?
      also: (S V P)
      not: останавливается > делает останавливаться @question-by-intonation / останавливаются / останавливаться @verb-agrees
    yes-no-questions.4:
      say: S Лео=leo | P в=at гостинице=hotel@question-by-intonation ?
      also: P S
      notes: no-verb-be
    yes-no-questions.5:
      say: S они=they | V знают=know@question-by-intonation | O адрес=address ?
      also: S O V / O S V / V S O
      not: они знают > делают они знать @question-by-intonation / они знает / они знать @verb-agrees
    story.1:
      say: S кошка=cat | V не=not ест=eat , | L2 и=and | S2 господин_Силва=mr-silva | V2 звонит=call | R2 Саре=sara .
      clauses: 2=main
    story.2:
      say: E кошке=cat | V нужно=need | S лекарство=medicine ?
    story.3:
      say: X извините=sorry , | S я=i | V не=not знаю=know .
    story.4:
      say: T вечером=evening+in | S Сара=sara | V видит=see | P в=in саду=garden | O Тома=tom и=and кошку=cat .
    story.5:
      say: X Том=tom , | S ты=you | V кормишь=feed | O кошку=cat ?
    story.6:
      say: X да=yes , | L и=and | S Мия=mia | Xb тоже=also | O её=she>cat | V кормит=feed .
    story.7:
      say: X господин_Силва=mr-silva , | E кошке=cat | V не=not нужен=need | S врач=doctor !
  questions:
    - Где Сара видит кошку? | В саду. | Под кроватью. | Около реки.
    - Кто кормит кошку? | Том и Мия. | Сара и Омар. | Лео и Нина.

family:
  title: Семья
  patterns:
    having-something:
      name: У кого что есть
      shape:
        - у E есть S
        - у E нет S
      notes: have-as-existence(есть) preposition-takes-case(у,GENITIVE) negation-case(GENITIVE)
      forms:
        - я → у меня, мы → у нас, вы → у вас, они → у них
        - Том → у Тома
        - есть машина → нет машины
    whose-it-is:
      name: Чьё это
      shape:
        - это мой …
        - S — C
      notes: possessive-agrees owner-after-thing owner-case(GENITIVE)
      forms:
        - мой зонт, моя семья, моё окно, мои дети
        - он → его, она → её, они → их
        - Сара → муж Сары, Том → собака Тома
  sentences:
    having-something.1:
      say: E у=at:у Тома=tom+GENITIVE | V есть=exist:есть>have@have-as-existence(есть) | S собака=dog .
      also:
        - E S V / S (E V) / V E S
        - E S ~V
      not: Тома есть собака > Том есть собака / Тому есть собака @preposition-takes-case(у,GENITIVE) / Тома есть собаку @subject-case(NOMINATIVE)
    having-something.2:
      say: E у=at:у меня=i+GENITIVE | V есть=exist:есть>have@have-as-existence(есть) | S старший_брат=older-brother .
      also:
        - E S V / S (E V) / V E S
        - E S ~V
      not: у меня > я @have-as-existence(есть) / у я / у мне @preposition-takes-case(у,GENITIVE)
    having-something.3:
      say: E у=at:у вас=you:вы+POLITE | V есть=exist:есть>have@have-as-existence(есть) | S дети=child+PLURAL ?
      also:
        - E S V / S (E V) / V E S
        - E S ~V
    having-something.4:
      say: E у=at:у них=they+GENITIVE | V есть=exist:есть>have@have-as-existence(есть) | S дочь=daughter .
      also:
        - E S V / S (E V) / V E S
        - E S ~V
      not: у них > у они / у ним @preposition-takes-case(у,GENITIVE) / они @have-as-existence(есть)
    having-something.5:
      say: E у=at:у нас=we+GENITIVE | V нет=not:нет+have@absence-with(нет) | S машины=car+GENITIVE@negation-case(GENITIVE) .
      also: E S V / S (E V) / V E S
      not: нет машины > нет машина / нет машину @negation-case(GENITIVE) / не машины @absence-with(нет)
    whose-it-is.1:
      say: S это=this:это | C моя=my+FEMININE@possessive-agrees семья=family .
      not: моя > мой / моё / мои @possessive-agrees
      notes: no-verb-be
    whose-it-is.2:
      say: S Омар=omar — | C муж=husband Сары=sara+GENITIVE@owner-after-thing .
      also: C — S
      not: Сары > Сара / Сару / Сарой @owner-case(GENITIVE)
      notes: no-verb-be
    whose-it-is.3:
      say: S это=this:это | C твой=your+MASCULINE@possessive-agrees зонт=umbrella ?
      also:
        - твой зонт?
        - зонт твой?
        - твой это зонт?
      not: твой > твоя / твоё / твои @possessive-agrees
    whose-it-is.4:
      say: S её=her@word-never-changes(её) мама=mother — | C медсестра=nurse .
      also: мама её — медсестра.
      notes: no-verb-be
    whose-it-is.5:
      say: E у=at:у наших=our+GENITIVE@possessive-agrees родителей=parent+PLURAL | V есть=exist:есть>have | S ферма=farm .
      also:
        - E S V / S (E V) / V E S
        - E S ~V
        - у родителей есть ферма.
      not: наших > наши / наш / нашего @possessive-agrees
    story.1:
      say: S Мия=mia | V находит=find | P в=in книге=book господина_Силвы=mr-silva | O фотографию=photo .
    story.2:
      say: P на=on>in фотографии=photo — | S@no-verb-be молодой=young мужчина=man | Pb на=on мотоцикле=motorcycle .
    story.3:
      say: S это=this:это | C ваш=your:ваш сын=son ?
    story.4:
      say: X нет=no , | S это=this:это>that | C я=i !
    story.5:
      say: S мотоцикл=motorcycle | V стоит=stand>be | P в=in моём=my гараже=garage , | L2 и=and | E2 у=at:у меня=i | V2 есть=exist:есть>have | S2 ключ=key .
      clauses: 2=main
    story.6:
      say: E у=at:у вас=you:вы | T сегодня=today | V есть=exist:есть>have | S время=time ?
    story.7:
      say: T после_обеда=afternoon:после_обеда+in | S соседи=neighbor | V видят=see | O Мию=mia и=and господина_Силву=mr-silva | P на=on мотоцикле=motorcycle !
  questions:
    - Где Мия находит фотографию? | В книге. | В сумке. | В гараже.
    - Кто этот мужчина на фотографии? | Господин Силва. | Сын господина Силвы. | Муж Сары.

at-home:
  title: Дома
  patterns:
    describing-things:
      name: Как описать предмет
      shape: S C
      notes: no-verb-be adjective-agrees complement-after-subject
      forms:
        - дом красивый, кухня красивая, окно красивое, окна красивые
        - он устал, она устала
    what-is-there:
      name: Что где есть
      shape:
        - P есть S
        - P S
        - P нет S
      notes: place-first new-subject-last absence-with(нет)
      forms: есть молоко → нет молока
  sentences:
    describing-things.1:
      say: S кухня=kitchen | C маленькая=small+FEMININE@adjective-agrees .
      not: маленькая > маленький / маленькое / маленькие @noun-gender(кухня,FEMININE)
      notes: no-verb-be
    describing-things.2:
      say: S вода=water | C холодная=cold+FEMININE@adjective-agrees .
      not: холодная > холодный / холодное / холодную @adjective-agrees
      notes: no-verb-be
    describing-things.3:
      say: S дом=house | E у=at:у вас=you:вы>your | C красивый=beautiful+MASCULINE@adjective-agrees !
      also: (E C S)
      not: красивый > красивая / красивое / красивые @noun-gender(дом,MASCULINE)
      notes: no-verb-be
    describing-things.4:
      say: S полотенца=towel+PLURAL | C чистые=clean+PLURAL@adjective-agrees ?
      also: C S
      not: чистые > чистая / чистый / чистое @adjective-agrees
      notes: no-verb-be
    describing-things.5:
      say: S я=i | M очень=very | V устала=tired:устать+FEMININE@form-matches-speaker .
      also:
        - S V M / M S V / V S M
        - M V ~S
      not: устала > устал @form-matches-speaker / устали / устать @verb-agrees
    what-is-there.1:
      say: P в=in саду=garden | V есть=exist:есть@existence-with(есть) | S@new-subject-last дерево=tree .
      also:
        - (P S) V / V (P S)
        - P S ~V
      not: есть дерево > есть дерева / есть дереву @subject-case(NOMINATIVE) / имеет дерево @existence-with(есть)
    what-is-there.2:
      say: P на=on полке=shelf | V [ стоят=stand>exist@existence-with(стоять) ] | S@new-subject-last чашки=cup+PLURAL .
      also: P S V / V P S
      not: стоят чашки > стоит чашки @verb-agrees / стоят чашек / стоят чашкам @subject-case(NOMINATIVE)
    what-is-there.3:
      say: P в=in ванной=bathroom | V есть=exist:есть@existence-with(есть) | S@new-subject-last душ=shower ?
      also: (P V S)
    what-is-there.4:
      say: P в=in холодильнике=fridge | V нет=not:нет+exist>none+exist@absence-with(нет) | S@new-subject-last молока=milk+GENITIVE@negation-case(GENITIVE) .
      also: (P V S)
      not: нет молока > нет молоко / нет молоку @negation-case(GENITIVE) / не молока @absence-with(нет)
    what-is-there.5:
      say: P в=in моей=my комнате=room | S@new-subject-last мышь=mouse@subject-case(NOMINATIVE) !
      also: S P
      notes: no-verb-be
    story.1:
      say: S квартира=apartment | E у=at:у Мии=mia | C хорошая=nice:хороший , | L2 но=but | P2 в=in ней=it:она | V2 нет=not:нет+exist>none+exist | S2@new-subject-last стульев=chair .
      clauses: 2=main
    story.2:
      say: T сегодня=today | E@pronoun-early у=at:у неё=she>her | S день_рождения=birthday , | L2 а=and:а | S2 она=she | C2 одна=alone .
      clauses: 2=main
    story.3:
      say: T вечером=evening+in | S она=she | V слышит=hear | O шум=noise .
    story.4:
      say: P у=at:у двери=door | V стоят=stand>exist | S@new-subject-last люди=people !
    story.5:
      say: S это=this:это>they | C её=her соседи=neighbor .
    story.6:
      say: S Том=tom | V приносит=bring | O торт=cake , | L2 и=and | S2 каждый=everyone:каждый | V2 приносит=bring | O2 стул=chair .
      clauses: 2=main
    story.7:
      say: T теперь=now:теперь | S квартира=apartment | C полна=full гостей=guest , | L2 и=and | S2 Мия=mia | C2 счастлива=happy .
      clauses: 2=main
  questions:
    - Кто стоит у двери? | Соседи Мии. | Родители Мии. | Старший брат Мии.
    - Что приносит каждый гость? | Стул. | Чашку. | Книгу.

food:
  title: Еда
  patterns:
    liking-things:
      name: Что вам нравится
      shape:
        - E нравится S
        - S любит O
      notes: liked-thing-is-subject(нравиться) experiencer-case(DATIVE) like-with(любить)
      forms:
        - я → мне, ты → тебе, мы → нам
        - нравится сыр, нравятся овощи
        - любить → я люблю, ты любишь, они любят
    wanting-and-ordering:
      name: Желания и заказы
      shape:
        - S хочу O
        - R , пожалуйста , O
      notes: want-with(хотеть) stem-changes(хотеть) receiver-case(DATIVE)
      forms:
        - я хочу, ты хочешь, она хочет
        - мы хотим, вы хотите, они хотят
        - мне, пожалуйста, чай
  sentences:
    liking-things.1:
      say: E мне=i+DATIVE | V нравится=like@liked-thing-is-subject(нравиться) | S шоколад=chocolate .
      also: E S V / S (E V) / V E S
      not: мне нравится > я нравится / меня нравится @experiencer-case(DATIVE) / мне нравлюсь @liked-thing-is-subject(нравиться)
    liking-things.2:
      say: S [ ты=you ] | V любишь=like:любить@like-with(любить) | O сыр=cheese ?
      also: S O V / O S V / V S O
      not: ты любишь > тебе любишь @like-with(любить) / ты любит / ты любить @verb-agrees
    liking-things.3:
      say: S [ моя=my ] дочь=daughter | V не=not любит=like:любить@like-with(любить) | O овощи=vegetable+PLURAL .
      also:
        - S (V O) / O (S V)
        - дочь моя не любит овощи.
    liking-things.4:
      say: E нам=we+DATIVE | V нравится=like@liked-thing-is-subject(нравиться) | S этот=this ресторан=restaurant .
      also: E S V / S (E V) / V E S
      not: нам нравится > мы нравится @experiencer-case(DATIVE) / мы нравимся / нам нравятся @liked-thing-is-subject(нравиться)
    liking-things.5:
      say: S дети=child+PLURAL | V [ очень=very ] любят=love@like-with(любить) | O мороженое=ice-cream .
      also: S (V O) / O (S V)
    wanting-and-ordering.1:
      say: S [ я=i ] | V хочу=want@want-with(хотеть) | O бутерброд=sandwich .
      also: (S O) V
      not: хочу > хочет / хотеть / хотим @verb-agrees
    wanting-and-ordering.2:
      say: S [ вы=you:вы+POLITE ] | V хотите=want@stem-changes(хотеть) | O сахара=sugar+GENITIVE@partitive-amount(сахара) ?
      also: (S O) V / V S O
      not: хотите > хочете @stem-changes(хотеть) / хотят / хотеть @verb-agrees
    wanting-and-ordering.3:
      say: S она=she | V не=not хочет=want@want-with(хотеть) | O рис=rice .
      also: (S O) V / V S O
      not: хочет > хотит @stem-changes(хотеть) / хочу / хотят @verb-agrees
    wanting-and-ordering.4:
      say: R [ мне=i+DATIVE@receiver-case(DATIVE) ] , | X пожалуйста=please , | O@focus-last салат=salad .
      also:
        - R O , X
        - X , (R O)
        - O R , X
      not: мне > я / меня / мной @receiver-case(DATIVE)
      notes: left-unsaid
    wanting-and-ordering.5:
      say: R нам=we+DATIVE@receiver-case(DATIVE) , | X пожалуйста=please , | O@focus-last сок=juice .
      also:
        - R O , X
        - X , (R O)
        - O R , X
        - O , X / X , O ~R
      notes: left-unsaid
    story.1:
      say: S Сара=sara | C голодная=hungry | L2 и=and | V2 хочет=want | O2 супа=soup .
      clauses: 2=main
    story.2:
      say: S Омар=omar | V готовит=cook , | L2 но=but | S2 суп=soup | E2 у=at:у него=he>his | C2 очень=very солёный=salty .
      clauses: 2=main
    story.3:
      say: E тебе=you | V нравится=like | S мой=my суп=soup ?
    story.4:
      say: E мне=i | V нравится=like | S тарелка=bowl:тарелка .
    story.5:
      say: S Омар=omar | V пробует=taste-verb | O суп=soup | L2 и=and | V2 звонит=call | P2 в=to:в ресторан=restaurant .
      clauses: 2=main
    story.6:
      say: R нам=we , | X пожалуйста=please , | O пиццу=pizza .
    story.7:
      say: S официант=waiter | T уже=already | V знает=know | O их=their адрес=address .
  questions:
    - Что нравится Саре? | Тарелка. | Суп. | Хлеб.
    - Что заказывает Омар? | Пиццу. | Салат. | Рис.

shopping:
  title: Покупки
  patterns:
    what-kind:
      name: Какой именно
      shape:
        - S V белую …
        - это хорошая …
      notes: adjective-before-noun adjective-agrees
      forms:
        - новый, новая, новое, новые
        - белая рубашка → хочу белую рубашку
    counting-and-amounts:
      name: Числа и количество
      shape:
        - S V три …
        - P много …
      notes: number-takes-form(три,GENITIVE) number-takes-form(много,GENITIVE)
      forms:
        - один помидор
        - два, три, четыре → помидора
        - пять, шесть, много → помидоров
        - два помидора, две бутылки
  sentences:
    what-kind.1:
      say: S [ я=i ] | V хочу=want | O белую=white+ACCUSATIVE@adjective-agrees рубашку=shirt .
      also:
        - (S O) V
        - я хочу рубашку белую.
        - рубашку я хочу белую.
      not: белую > белая / белый / белое @adjective-agrees
    what-kind.2:
      say: E Нине=nina+DATIVE | V нужны=need | S новые=new+PLURAL@adjective-before-noun туфли=shoe+PLURAL .
      also: E (V S) / S (E V)
      not: новые > новый / новая / новых @adjective-agrees
    what-kind.3:
      say: E у=at:у вас=you:вы+POLITE | V есть=exist:есть>have | S большая=big+FEMININE@adjective-before-noun коробка=box ?
      also:
        - (E V S)
        - у вас есть коробка большая?
    what-kind.4:
      say: E ей=she+DATIVE | V нравится=like | S красное=red+NEUTER@adjective-agrees платье=dress .
      also: E (V S) / S (E V)
      not: красное > красная / красный / красную @noun-gender(платье,NEUTER)
    what-kind.5:
      say: S [ это=this:это>that ] | C хорошая=good+FEMININE@adjective-agrees цена=price .
      also: цена хорошая.
      not: хорошая > хороший / хорошее / хорошо @adjective-agrees
      notes: no-verb-be
    counting-and-amounts.1:
      say: S Том=tom | V покупает=buy | O три=three@number-takes-form(три,GENITIVE) помидора=tomato+GENITIVE .
      also: S (V O) / O (S V)
      not: помидора > помидоры / помидор @number-takes-form(три,GENITIVE) / помидоров @number-takes-form(три,SINGULAR)
    counting-and-amounts.2:
      say: E нам=we+DATIVE | V нужно=need | S шесть=six@number-takes-form(шесть,GENITIVE) яиц=egg+GENITIVE+PLURAL .
      also:
        - E S V / S E V
        - яиц нам нужно шесть.
      not: яиц > яйцо / яйцам @number-takes-form(шесть,GENITIVE) / яйца @form-of-word(яйцо,яиц)
    counting-and-amounts.3:
      say: V [ дайте=give:дать+IMPERATIVE>want ] | R [ мне=i+DATIVE ] , | X пожалуйста=please , | O две=two+FEMININE бутылки=bottle+GENITIVE@number-takes-form(две,GENITIVE) воды=water+of .
      also:
        - (V R) O , X
        - X , (V R) O
        - V , X , R O
        - R V , X , O
        - R , X , V O
        - O V R , X
        - дайте мне две бутылки воды.
        - мне дайте две бутылки воды.
      not: две бутылки воды > два бутылки воды @noun-gender(бутылка,FEMININE) / две бутылка воды @number-takes-form(две,GENITIVE) / две бутылки вода @number-takes-form(бутылка,GENITIVE)
    counting-and-amounts.4:
      say: P на=on этой=this улице=street | S@new-subject-last много=many@number-takes-form(много,GENITIVE) магазинов=store+GENITIVE+PLURAL .
      also:
        - S P
        - магазинов на этой улице много.
        - на этой улице магазинов много.
      not: магазинов > магазины / магазин / магазинах @number-takes-form(много,GENITIVE)
      notes: no-verb-be
    counting-and-amounts.5:
      say: E у=at:у меня=i | V есть=exist:есть>have | S немного=a-little@number-takes-form(немного,GENITIVE) денег=money+GENITIVE .
      also:
        - (E S) V / V E S
        - E S ~V
    story.1:
      say: S Лео=leo | V хочет=want | O новое=new пальто=coat .
    story.2:
      say: S он=he и=and Мия=mia — | P в=in дорогом=expensive магазине=store .
    story.3:
      say: S Лео=leo | V примеряет=try-on | O пять=five чёрных=black пальто=coat и=and четыре=four синих=blue .
    story.4:
      say: S эти=this пальто=coat | E ему=he | V не=not нравятся=like .
    story.5:
      say: T потом=then | S он=he | V видит=see | P на=on стуле=chair | O коричневое=brown пальто=coat .
    story.6:
      say: S я=i | V хочу=want | O это=this красивое=beautiful пальто=coat !
    story.7:
      say: X Лео=leo , | S это=this:это>that | C твоё=your старое=old пальто=coat .
  questions:
    - Сколько чёрных пальто примеряет Лео? | Пять. | Четыре. | Два.
    - Какое пальто нравится Лео? | Его старое пальто. | Синее пальто. | Пальто Мии.

getting-to-know-you:
  title: Знакомство
  patterns:
    asking-what-who:
      name: Вопросы «что?» и «кто?»
      shape:
        - что S V ?
        - кто S ?
      notes: question-word-first fixed-expression(как_вас_зовут)
      forms:
        - кто → у кого
        - как тебя зовут? → как вас зовут?
    asking-where-when:
      name: Вопросы «где?» и «когда?»
      shape:
        - где S V ?
        - когда V S ?
        - где S ?
      notes: question-word-first no-verb-be
      forms:
        - где ты живёшь?
        - где живёт Мия?
  sentences:
    asking-what-who.1:
      say: O что=what@question-word-first | S [ ты=you ] | V изучаешь=study ?
      also:
        - S O V
        - O V S
      not: что > чему / чем / кто @object-case(ACCUSATIVE)
    asking-what-who.2:
      say: M как=how>what | O вас=you:вы>your | V@verb-after-object зовут=call-name:звать>name@fixed-expression(как_вас_зовут) ?
      also:
        - O M V
        - M V O
      not: как вас > что вас / как вы / как ваш @fixed-expression(как_вас_зовут)
    asking-what-who.3:
      say: C кто=who@question-word-first | S та=that высокая=tall женщина=woman ?
      also: S — C
      notes: no-verb-be
    asking-what-who.4:
      say: O что=what@question-word-first | V значит=mean | S это=this слово=word ?
      also:
        - O S V
        - S O V
    asking-what-who.5:
      say: E у=at:у кого=who+GENITIVE@preposition-takes-case(у,GENITIVE) | V [ есть=exist:есть>have ] | S вопрос=question ?
      also:
        - E S V
        - S E V
        - V E S
      not: кого > кто / кому / кем @preposition-takes-case(у,GENITIVE)
    asking-where-when.1:
      say: P где=where@question-word-first | S [ ты=you ] | V живёшь=live ?
      also:
        - S (P V)
        - P V S
      not: где > куда @word-for-this-sense(где,куда) / откуда @word-for-this-sense(где,откуда) / в где @word-not-needed(в)
    asking-where-when.2:
      say: T когда=when@question-word-first | V начинается=start:начинаться | S вечеринка=party ?
      also:
        - S (T V)
        - T S V
      not: когда начинается > в когда начинается @word-not-needed(в) / когда начинает @transitive-pair(начинаться,начинать) / когда начинаются @verb-agrees
    asking-where-when.3:
      say: P где=where@question-word-first [ здесь=here ] | S@no-verb-be туалет=restroom ?
      also:
        - туалет здесь где?
        - где туалет здесь?
      not: где > куда @word-for-this-sense(где,куда) / где быть @no-verb-be / в где @word-not-needed(в)
      notes: no-verb-be
    asking-where-when.4:
      say: T когда=when@question-word-first | V закрывается=close:закрываться | S библиотека=library ?
      also:
        - S (T V)
        - T S V
    asking-where-when.5:
      say: P где=where@question-word-first | S@no-verb-be наши=our гости=guest+PLURAL ?
      also:
        - S P
        - где гости наши?
      notes: no-verb-be
    story.1:
      say: P в=in>on поезде=train | S Лео=leo | V разговаривает=talk | M с=with женщиной=woman .
    story.2:
      say: P где=where | S вы=you:вы | V работаете=work ?
    story.3:
      say: S я=i | V работаю=work | P в=in офисе=office | Pb около=near старого=old моста=bridge .
    story.4:
      say: S моя=my младшая_сестра=younger-sister | X тоже=also | P там=there | V работает=work , | L2 и=and | S2 начальница=boss:начальница | E2 у=at:у неё=she>her | C2 очень=very строгая=strict !
      clauses: 2=main
    story.5:
      say: M как=how>what | V зовут=call-name:звать>name | O вашу=your:ваш младшую_сестру=younger-sister ?
    story.6:
      say: O её=she>her | V зовут=call-name:звать>name | C Мия=mia .
    story.7:
      say: S я=i | V и_есть=be+EMPHASIS | C её=her очень=very строгая=strict начальница=boss:начальница .
  questions:
    - Где находится офис? | Около моста. | Около библиотеки. | Около гостиницы.
    - Кто эта женщина в поезде? | Начальница Мии. | Врач Мии. | Соседка Мии.

in-town:
  title: В городе
  patterns:
    going-and-coming:
      name: Куда и откуда
      shape:
        - S V в P
        - S V из P
      notes: destination-case(ACCUSATIVE) source-case(GENITIVE) place-after-verb
      forms:
        - в аэропорт, на рынок, в школу
        - Париж → из Парижа
        - от вокзала до офиса
        - сейчас иду, часто хожу
    giving-instructions:
      name: Просьбы и указания
      shape:
        - V O
        - V+те , пожалуйста , O
        - не V O
      notes: command-form form-matches-listener negative-command-with(не)
      forms:
        - открыть → открой, откройте
        - посмотреть → посмотри, посмотрите
        - забыть → не забудь, не забудьте
  sentences:
    going-and-coming.1:
      say: S Том=tom | V идёт=go | P на=to:на@destination-marker(на) рынок=market+ACCUSATIVE .
      also: S (V P) / P (S V)
      not: на рынок > на рынка @destination-case(ACCUSATIVE) / рынок @word-needed(на) / у рынок @destination-marker(на)
    going-and-coming.2:
      say: S этот=this поезд=train | V [ идёт=go>come ] | P из=from@source-marker(из) Парижа=paris+GENITIVE .
      also: S P V / P V S
      not: Парижа > Париж / Париже / Парижу @source-case(GENITIVE)
    going-and-coming.3:
      say: S этот=this автобус=bus | V идёт=go | P в=to:в@destination-marker(в) аэропорт=airport+ACCUSATIVE ?
      also:
        - (S V P)
        - этот автобус в аэропорт?
    going-and-coming.4:
      say: T по=on:по субботам=saturday+PLURAL | S мы=we | V ходим=go:ходить@motion-verb-kind(ходить) | P на=to:на пляж=beach+ACCUSATIVE .
      also:
        - S (V P T) / P S (V T) / T S (V P)
        - (T V-P) ~S
      not: на пляж > в пляж @word-for-this-sense(на,в) / на пляжа @destination-case(ACCUSATIVE) / пляж @word-needed(на)
    going-and-coming.5:
      say: P от=from:от@fixed-pair(от,до) вокзала=station+GENITIVE | Pb до=to:до офиса=office+GENITIVE | S я=i | V хожу=go:ходить>walk | M [ пешком=walk:пешком ] .
      also:
        - S (V P-Pb M) / P-Pb S (V M) / M S V P-Pb
        - P S V (M Pb)
        - Pb P S (V M)
        - S V (M Pb-P)
        - V (M P-Pb) / P Pb V M ~S
    giving-instructions.1:
      say: V откройте=open:открыть+IMPERATIVE+POLITE@command-form , | X пожалуйста=please , | O дверь=door .
      also:
        - (V O) , X
        - X , (V O)
        - O , X , V
      not: откройте > открой @form-matches-listener / открываете / открывает @command-form
    giving-instructions.2:
      say: P на=at:на углу=corner | V поверните=turn:повернуть+IMPERATIVE+POLITE@command-form | Pb направо=right-direction .
      also: (P V Pb)
      not: поверните > поверни @form-matches-listener / повернёт / поворачивает @command-form
    giving-instructions.3:
      say: V посмотри=look:посмотреть+IMPERATIVE@command-form | O на=at:на карту=map .
      also: O V
      not: посмотри на карту > посмотрите на карту @form-matches-listener / посмотрит на карту @command-form / посмотри на карта @preposition-takes-case(на,ACCUSATIVE)
    giving-instructions.4:
      say: V не=not@negative-command-with(не) забудь=forget:забыть+IMPERATIVE | O [ свой=your:свой@own-possessive(свой) ] билет=ticket !
      also:
        - O V
        - не забудь билет свой!
        - билет свой не забудь!
      not: не забудь > нет забудь @negative-command-with(не) / не забудьте @form-matches-listener / не забудет @command-form
    giving-instructions.5:
      say: V подождите=wait:подождать+IMPERATIVE+PLURAL@command-form | P здесь=here , | X пожалуйста=please .
      also:
        - V , X , P
        - X , (V P)
        - P V , X
    story.1:
      say: S Мия=mia | V идёт=go | P в=to:в парк=park | M с=with собакой=dog Тома=tom .
    story.2:
      say: S она=she | V забывает=forget | O дорогу=way-route домой=home:домой | L2 и=and | V2 звонит=call | R2 Тому=tom .
      clauses: 2=main
    story.3:
      say: V не=not волнуйся=worry+IMPERATIVE , | V2 иди=go+IMPERATIVE>follow | P2 за=behind собакой=dog .
      clauses: 2=main
    story.4:
      say: S собака=dog | V бежит=run | P из=from парка=park | Pb на=to:на рынок=market .
    story.5:
      say: P там=there | S собака=dog | V садится=sit:садиться | L2 и=and | V2 смотрит=look | O2 на=at:на большую=big кость=bone .
      clauses: 2=main
    story.6:
      say: S Мия=mia | V ждёт=wait | T десять=ten минут=minute , | L2 а=and:а | T2 потом=then | V2 покупает=buy | O2 кость=bone .
      clauses: 2=main
    story.7:
      say: T теперь=now:теперь | S собака=dog | V вспоминает=remember:вспоминать | O дорогу=way-route домой=home:домой !
  questions:
    - Куда бежит собака? | На рынок. | На вокзал. | На пляж.
    - Что покупает Мия? | Кость. | Карту. | Билет.

free-time:
  title: Свободное время
  patterns:
    being-able:
      name: Что вы умеете и можете
      shape:
        - S умею V
        - S могу V
      notes: skill-or-possibility(уметь,мочь) verb-form-after(уметь,INFINITIVE)
      forms:
        - уметь → я умею, ты умеешь, он умеет
        - мочь → я могу, ты можешь, мы можем
    how-often:
      name: Как часто
      shape:
        - S часто V
        - S V каждый день
      notes: frequency-before-verb present-for-habit
      forms:
        - всегда, часто, иногда, редко
        - каждый день, каждое утро, каждую субботу
        - раз в неделю
  sentences:
    being-able.1:
      say: S я=i | V умею=can:уметь@skill-or-possibility(уметь,мочь) | Vb плавать=swim+INFINITIVE .
      also:
        - (S Vb) V
        - (V Vb) ~S
      not: умею плавать > умею плаваю @verb-form-after(уметь,INFINITIVE) / умеет плавать @verb-agrees / знаю плавать @word-for-this-sense(уметь,знать)
    being-able.2:
      say: S Омар=omar | V умеет=can:уметь@ability-with(уметь) | Vb играть=play-music+INFINITIVE | O на=on@verb-takes-preposition(играть,на) гитаре=guitar .
      also: S V O Vb / O (S V-Vb) / (Vb O) (S V) / S (Vb O) V / S O V Vb / O S Vb V
      not: играть на гитаре > играет на гитаре @verb-form-after(уметь,INFINITIVE) / играть гитару / играть в гитаре @verb-takes-preposition(играть,на)
    being-able.3:
      say: S [ ты=you ] | V умеешь=can:уметь@ability-with(уметь) | Vb танцевать=dance+INFINITIVE ?
      also: (S Vb) V / V S Vb
      not: умеешь танцевать > умеешь танцует @verb-form-after(уметь,INFINITIVE) / уметь танцевать @verb-agrees / знаешь танцевать @word-for-this-sense(уметь,знать)
    being-able.4:
      say: S [ мой=my ] отец=father | V не=not умеет=can:уметь@ability-with(уметь) | Vb петь=sing+INFINITIVE .
      also:
        - S (V Vb) / Vb (S V)
        - отец мой не умеет петь.
    being-able.5:
      say: S [ мы=we ] | V можем=can@skill-or-possibility(уметь,мочь) | Vb прийти=come:прийти+INFINITIVE | T завтра=tomorrow .
      also: S (T V) Vb / T S V Vb / Vb S V T
      not: можем прийти > умеем прийти @skill-or-possibility(уметь,мочь) / можем приходим @verb-form-after(мочь,INFINITIVE) / могут прийти @verb-agrees
    how-often.1:
      say: S Лео=leo | T часто=often@frequency-before-verb | V путешествует=travel .
      also: S V T / T (S V) / V S T
    how-often.2:
      say: S я=i | V читаю=read | T каждый=every@time-case(ACCUSATIVE) день=day .
      also:
        - (S T) V / V S T
        - (V T) ~S
      not: каждый день > каждая день @noun-gender(день,MASCULINE) / на каждом день / каждого день @time-case(ACCUSATIVE)
    how-often.3:
      say: S мы=we | T иногда=sometimes@frequency-before-verb | V смотрим=watch | O старые=old фильмы=movie+PLURAL .
      also:
        - (S T) (V O) / S V (T O) / S O T V / O S (T V)
        - T V O ~S
      not: смотрим > смотреть / смотрят @verb-agrees / посмотреть @present-for-habit
    how-often.4:
      say: S она=she | T всегда=always@frequency-before-verb | V слушает=listen@verb-takes-direct-object(слушать) | O музыку=music | P в=in машине=car .
      also: S T (V O P) / (S P) T (V O) / (S O) T V P / (O P) S T V / S (O P) T V / P S V O T / O P S V T / T S V (O P)
    how-often.5:
      say: S они=they | V играют=play | O в=in теннис=tennis | T раз=once:раз в=in>every неделю=week+ACCUSATIVE@time-case(ACCUSATIVE) .
      also: S (V O T) / O S (V T) / T S (V O)
      not: раз в неделю > раз в неделя / раз в неделе @time-case(ACCUSATIVE) / раз неделю @word-needed(в)
    story.1:
      say: S Нина=nina | T часто=often | V ходит=go:ходить | P на=to:на реку=river , | L2 но=but | V2 не=not умеет=can:уметь | V2b плавать=swim .
      clauses: 2=main
    story.2:
      say: S господин_Силва=mr-silva | V плавает=swim | P там=there | T каждое=every утро=morning .
    story.3:
      say: S вы=you:вы | V можете=can | O меня=i | Vb научить=teach:научить ?
    story.4:
      say: "X да=yes , | L но=but | E мне=i | Xb тоже=also | V нужна=need | S помощь=help-noun : | S2 я=i | V2 не=not умею=can:уметь | V2b отправлять=send | O2 фотографии=photo ."
      clauses: 2=main
    story.5:
      say: T каждую=every субботу=saturday | S они=they | V тренируются=practice-verb | M вместе=together .
    story.6:
      say: T теперь=now:теперь | S Нина=nina | V умеет=can:уметь | Vb плавать=swim .
    story.7:
      say: L а=and:а | S господин_Силва=mr-silva | T каждый=every день=day | V отправляет=send | O двадцать=twenty фотографий=photo своей=his:свой кошки=cat+of !
  questions:
    - Как часто Нина и господин Силва тренируются вместе? | Каждую субботу. | Каждое утро. | Каждое воскресенье.
    - Что на фотографиях господина Силвы? | Его кошка. | Его сад. | Река.
