first-sentences:
  title: Първи изречения
  patterns:
    who-does-what:
      name: Кой какво прави
      shape:
        - S V O
        - V O
      notes: object-after-verb verb-agrees subject-in-verb
      forms:
        - аз пия → тя пие
        - аз купувам → той купува
    who-someone-is:
      name: Кой какъв е
      shape: S съм C
      notes: be-for-identity(съм) clitic-second no-article
      forms:
        - аз съм, ти си, той е
        - ние сме, вие сте, те са
  sentences:
    who-does-what.1:
      say: S Мия=mia | V пие=drink@verb-agrees | O чай=tea .
      also: O V S / S O V
      not: пие > пия / пиеш / пият @verb-agrees
    who-does-what.2:
      say: S [ аз=i ] | V говоря=speak@subject-in-verb | O английски=english .
      also: S O V
      not: говоря > говори / говориш @verb-agrees / съм говоря @word-not-needed(съм)
    who-does-what.3:
      say: S [ ние=we ] | V имаме_нужда=need@verb-takes-preposition(имам_нужда,от) | O от=of:от такси=taxi .
      also: S O V
      not: от такси > такси @word-needed(от) / на такси / за такси @verb-takes-preposition(имам_нужда,от)
    who-does-what.4:
      say: S Омар=omar | V купува=buy@verb-agrees | O хляб=bread .
      also: O V S / S O V
      not: купува > купувам / купуват @verb-agrees / е купува @word-not-needed(е)
    who-does-what.5:
      say: S децата=child+PLURAL+DEFINITE@definite-ending | V ядат=eat@verb-agrees | O ябълки=apple+PLURAL .
      also: O V S / S O V
      not: ядат > яде / ям / ядем @verb-agrees
    who-someone-is.1:
      say: S Сара=sara | V е=be@be-for-identity(е) | C лекарка=doctor:лекарка+FEMININE .
      not: Сара е > Сара @word-needed(е) / е Сара @clitic-second / Сара съм @verb-agrees
    who-someone-is.2:
      say: S аз=i | V съм=be@be-for-identity(съм) | C студентка=student:студентка+FEMININE@form-matches-speaker .
      also: C V ~S
      not: аз съм > съм @clitic-second / аз @word-needed(съм) / аз е @verb-agrees
    who-someone-is.3:
      say: S той=he | V е=be@be-for-identity(е) | C учител=teacher@no-article .
      also: C V ~S
      not: той е > той @word-needed(е) / той си / той са @verb-agrees
    who-someone-is.4:
      say: S ние=we | V сме=be@verb-agrees | C съседи=neighbor+PLURAL@plural-form .
      also: C V ~S
      not: сме съседи > съседи @word-needed(сме) / са съседи @verb-agrees / сме съсед @plural-form
    who-someone-is.5:
      say: S ти=you | V си=be@verb-agrees | C художничка=artist:художничка+FEMININE !
      also: C V ~S
      not: ти си > си @clitic-second / ти е / ти съм @verb-agrees
    story.1:
      say: S Том=tom и=and Мия=mia | V са=be | C съседи=neighbor+PLURAL .
    story.2:
      say: S Том=tom | V готви=cook | O риба=fish .
    story.3:
      say: S Мия=mia | V отваря=open | O прозореца=window+DEFINITE .
    story.4:
      say: S една=one+INDEFINITE котка=cat | V открадва=steal:открадвам | O рибата=fish+DEFINITE !
    story.5:
      say: S Том=tom и=and Мия=mia | V се=REFLEXIVE@reflexive-verb(се) смеят=laugh .
    story.6:
      say: S те=they | V ядат=eat | O хляб=bread .
    story.7:
      say: T сега=now | S те=they | V са=be | C приятели=friend+PLURAL .
  questions:
    - Кой отваря прозореца? | Мия. | Том. | Котката.
    - Какво ядат Том и Мия? | Хляб. | Риба. | Ябълки.

daily-life:
  title: Всекидневие
  patterns:
    saying-when:
      name: Кога става нещо
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first time-marker(в)
      forms:
        - неделя → в неделя
        - девет часа → в девет часа
        - нощ → през нощта
    saying-where:
      name: Къде е нещо
      shape: S V P
      notes: place-after-verb place-marker(в) definite-ending
      forms:
        - маса → на масата
        - легло → под леглото
  sentences:
    saying-when.1:
      say: S Нина=nina | V тича=run@present-for-habit | T сутрин=morning+in .
      also: T (S V) / S T V
      not: сутрин > в сутрин @word-not-needed(в) / на сутрин @word-not-needed(на) / при сутрин @word-not-needed(при)
    saying-when.2:
      say: T днес=today | S [ аз=i ] | V работя=work .
      also: S (V T)
      not: днес > в днес @word-not-needed(в) / на днес @word-not-needed(на) / през днес @word-not-needed(през)
    saying-when.3:
      say: S банката=bank+DEFINITE | V отваря=open | T в=at@time-marker(в) девет=nine [ часа=oclock ] .
      also: T (S V) / S T V
      not: в девет > на девет / през девет @time-marker(в) / девет в @word-before-word(в,девет)
    saying-when.4:
      say: T в=on:в@time-marker(в) неделя=sunday | S [ ние=we ] | V играем=play | O футбол=soccer .
      also: S (V O T / T V O / O V T)
      not: в неделя > на неделя / при неделя @time-marker(в) / неделя в @word-before-noun(в)
    saying-when.5:
      say: S [ той=he ] | V пише=write | T през=during>at@time-marker(през) нощта=night+DEFINITE .
      also: (T S) V
    saying-where.1:
      say: S Сара=sara | V работи=work | P в=at@place-marker(в) болница=hospital .
      also:
        - P V S / S P V
        - P S V
      not: в болница > болница @word-needed(в) / болница в @word-before-noun(в) / във болница @form-by-next-sound(в)
    saying-where.2:
      say: S [ аз=i ] | V живея=live | P близо_до=near@place-marker(близо_до) реката=river+DEFINITE@definite-ending .
      also: S P V
    saying-where.3:
      say: S ключовете=key+PLURAL+DEFINITE | V са=be | P на=on@place-marker(на) масата=table+DEFINITE .
      also: P V S
      not: са на масата > на масата @word-needed(са) / е на масата @verb-agrees / са масата на @word-before-noun(на)
    saying-where.4:
      say: S котката=cat+DEFINITE | V спи=sleep | P под=under@place-marker(под) леглото=bed+DEFINITE .
      also:
        - P V S / S P V
        - P S V
      not: под леглото > леглото под @word-before-noun(под) / под на леглото @word-not-needed(на) / под от леглото @word-not-needed(от)
    saying-where.5:
      say: S ние=we | V сме=be | P вкъщи=at+home:вкъщи .
      also: P V ~S
      not: сме вкъщи > сме в вкъщи @word-not-needed(в) / сме на вкъщи @word-not-needed(на) / вкъщи @word-needed(сме)
    story.1:
      say: S Омар=omar | V работи=work | P в=at училище=school .
    story.2:
      say: T днес=today | S той=he | V се=REFLEXIVE събужда=wake-up | Tb късно=late-adv .
    story.3:
      say: V закусва=eat:закусвам+breakfast+he | P в=on:в автобуса=bus+DEFINITE .
    story.4:
      say: T в=at осем=eight часа=oclock | S той=he | V е=be | P в=in класната_стая=classroom+DEFINITE .
    story.5:
      say: L но=but | S децата=child+PLURAL+DEFINITE | V не=not са=be | P там=there .
    story.6:
      say: S Сара=sara | V се=REFLEXIVE обажда=call | T в=at девет=nine часа=oclock .
    story.7:
      say: X Омар=omar , | T днес=today | V е=be | C празник=holiday !
  questions:
    - Къде закусва Омар? | В автобуса. | Вкъщи. | В училище.
    - Кога се обажда Сара? | В девет часа. | В осем часа. | През нощта.

yes-and-no:
  title: Да и не
  patterns:
    saying-no:
      name: Отрицание
      shape: S не V O
      notes: negation-with(не) negation-before-verb
      forms:
        - ям → не ям
        - съм → не съм
    yes-no-questions:
      name: Въпрос с отговор „да“ или „не“
      shape:
        - V ли O ?
        - S P ли е ?
      notes: question-with(ли) question-particle-after-focus(ли)
  sentences:
    saying-no.1:
      say: S [ аз=i ] | V не=not@negation-before-verb ям=eat | O месо=meat .
      also: (S O) V
      not: не ям > ям не @negation-before-verb / не съм ям @word-not-needed(съм) / не яде @verb-agrees
    saying-no.2:
      say: S Мия=mia | V не=not@negation-before-verb пие=drink | O кафе=coffee .
      also: (S O) V
      not: не пие > пие не @negation-before-verb / няма пие @negation-with(не) / не пия @verb-agrees
    saying-no.3:
      say: X извинете=sorry+POLITE , | V не=not@negation-before-verb разбирам=understand+i .
      also: V , X
      notes: subject-in-verb
    saying-no.4:
      say: S [ ние=we ] | V не=not@negation-before-verb сме=be | C туристи=tourist+PLURAL .
      also: S C V
      not: не сме > сме не @negation-before-verb / не @word-needed(сме) / не са @verb-agrees
    saying-no.5:
      say: S телефонът=phone+DEFINITE@subject-marker(-ът) | V не=not@negation-before-verb е=be | P в=in чантата=bag+DEFINITE .
      also: V P S
      not: не е > е не @negation-before-verb / не @word-needed(е) / няма е @negation-with(не)
    yes-no-questions.1:
      say: S [ Вие=you:Вие+POLITE@polite-you(Вие) ] | V говорите=speak ли=QUESTION@question-particle-after-focus(ли) | O английски=english ?
      also: S O V / V S O
      not: говорите ли > говори ли / говориш ли @verb-agrees / сте говорите ли @word-not-needed(сте)
    yes-no-questions.2:
      say: V имаш=have+you ли=QUESTION@question-particle-after-focus(ли) нужда=need:нужда | O от=of:от помощ=help-noun ?
      also:
        - O V
        - нужда от помощ имаш ли?
        - нужда от помощ ли имаш?
        - от помощ ли имаш нужда?
        - имаш нужда от помощ ли?
      not: имаш ли > ли имаш @question-particle-after-focus(ли) / си имаш ли @word-not-needed(си) / имаш или @question-with(ли)
    yes-no-questions.3:
      say: S влакът=train+DEFINITE | V спира=stop ли=QUESTION@question-particle-after-focus(ли) | P тук=here ?
      also:
        - V (S P) / P V S / (P S) V
        - влакът тук ли спира?
        - тук ли спира влакът?
    yes-no-questions.4:
      say: S Лео=leo | P@focus-before-verb в=at хотела=hotel+DEFINITE ли=QUESTION@question-particle-after-focus(ли) | V@verb-after-focus е=be ?
      also: P V S
      not: в хотела ли е > в ли хотела е / ли в хотела е @question-particle-after-focus(ли) / в хотела ли @word-needed(е)
    yes-no-questions.5:
      say: S [ те=they ] | V знаят=know ли=QUESTION@question-particle-after-focus(ли) | O адреса=address+DEFINITE ?
      also: V S O / S O V
    story.1:
      say: S котката=cat+DEFINITE | V не=not яде=eat | L2 и=and | S2 господин_Силва=mr-silva | V2 се=REFLEXIVE обажда=call | R2 на=to Сара=sara .
      clauses: 2=main
    story.2:
      say: S котката=cat+DEFINITE | V има=have ли=QUESTION нужда=need:нужда | O от=of:от лекарство=medicine ?
    story.3:
      say: X съжалявам=sorry:съжалявам , | V не=not знам=know+i .
    story.4:
      say: T вечерта=evening+in | S Сара=sara | V вижда=see | O Том=tom и=and котката=cat+DEFINITE | P в=in градината=garden+DEFINITE .
    story.5:
      say: X Том=tom , | S ти=you | V храниш=feed ли=QUESTION | O котката=cat+DEFINITE ?
    story.6:
      say: X да=yes , | L и=and | S Мия=mia | Xb@particle-after-focus(също) също=also | V храни=feed | O котката=cat+DEFINITE .
    story.7:
      say: X господин_Силва=mr-silva , | S котката=cat+DEFINITE | V няма=have:нямам+not нужда=need:нужда | O от=of:от лекар=doctor !
  questions:
    - Къде Сара вижда котката? | В градината. | Под леглото. | Близо до реката.
    - Кой храни котката? | Том и Мия. | Сара и Омар. | Лео и Нина.

family:
  title: Семейство
  patterns:
    having-something:
      name: Какво имаме
      shape:
        - S имам O
        - S нямам O
      notes: have-with(имам) negative-verb(нямам)
      forms:
        - имам → нямам
        - има → няма
    whose-it-is:
      name: Чие е нещо
      shape:
        - S е C на …
        - това е C ми
      notes: possession-with(на) word-after-noun(ми) possessive-agrees
      forms:
        - моят, моята, моето, моите
        - моето семейство → семейството ми
        - нашите родители → родителите ни
  sentences:
    having-something.1:
      say: S Том=tom | V има=have@have-with(има) | O куче=dog .
      also:
        - O V S
        - S O V
      not: има > имам / имат @verb-agrees / е има @word-not-needed(е)
    having-something.2:
      say: S [ аз=i ] | V имам=have@have-with(имам) | O по-голям_брат=older-brother .
      also: S O V
      not: имам > има / имаш @verb-agrees / съм имам @word-not-needed(съм)
    having-something.3:
      say: S [ Вие=you:Вие+POLITE ] | V имате=have@have-with(имате) ли=QUESTION | O деца=child+PLURAL ?
      also: S O V / V S O
    having-something.4:
      say: S [ те=they ] | V имат=have@have-with(имат) | O дъщеря=daughter .
      also: S O V
      not: имат > има / имаме @verb-agrees / са имат @word-not-needed(са)
    having-something.5:
      say: S [ ние=we ] | V нямаме=have:нямам+not@negative-verb(нямам) | O кола=car .
      also: (S O) V
      not: нямаме > не имаме @negative-verb(нямам) / не нямаме @negative-in-verb / нямат @verb-agrees
    whose-it-is.1:
      say: S това=this:това | V е=be | C моето=my+DEFINITE@possessive-agrees семейство=family .
      also: C V S
      not: моето > моят / моята / моите @possessive-agrees
    whose-it-is.2:
      say: S Омар=omar | V е=be | C съпругът=husband+DEFINITE на=of@possession-with(на) Сара=sara .
      also: C V S
      not: съпругът на Сара > съпругът Сара @word-needed(на) / съпругът от Сара @possession-with(на) / Сара на съпругът @owner-after-thing
    whose-it-is.3:
      say: S това=this:това | C@focus-before-verb твоят=your+DEFINITE@possessive-agrees чадър=umbrella ли=QUESTION@question-particle-after-focus(ли) | V@verb-after-focus е=be ?
      also:
        - C V S
        - това ли е твоят чадър?
        - твоят ли чадър е това?
        - това твоят ли чадър е?
      not: твоят > твоята / твоето @possessive-agrees / ти @form-of-word(ти,твоят)
    whose-it-is.4:
      say: S майка=mother ѝ=her:ѝ@word-after-noun(ѝ) | V е=be | C медицинска_сестра=nurse .
      also: C V S
      not: майка ѝ > ѝ майка @word-after-noun(ѝ) / майка тя / майка я @form-of-word(тя,ѝ)
    whose-it-is.5:
      say: S родителите=parent+PLURAL+DEFINITE ни=our:ни@word-after-noun(ни) | V имат=have | O ферма=farm .
      also: O V S
    story.1:
      say: S Мия=mia | V намира=find | O снимка=photo | P в=in книгата=book+DEFINITE на=of господин_Силва=mr-silva .
    story.2:
      say: P на=on>in снимката=photo+DEFINITE | V има=exist>be | O млад=young мъж=man | Pb на=on мотор=motorcycle .
    story.3:
      say: S това=this:това | C@focus-before-verb синът=son+DEFINITE Ви=your:Ви+POLITE ли=QUESTION | V@verb-after-focus е=be ?
    story.4:
      say: X не=no , | S това=this:това>that | V съм=be | C аз=i !
    story.5:
      say: S моторът=motorcycle+DEFINITE | V е=be | P в=in гаража=garage+DEFINITE ми=my:ми , | L2 а=and:а | S2 ключът=key+DEFINITE | V2 е=be>have | P2 у=at:у мен=i .
      clauses: 2=main
    story.6:
      say: V имате=have+you:Вие ли=QUESTION | O време=time | T днес=today ?
    story.7:
      say: T следобед=afternoon+in | S съседите=neighbor+PLURAL+DEFINITE | V виждат=see | O Мия=mia и=and господин_Силва=mr-silva | P на=on мотора=motorcycle+DEFINITE !
  questions:
    - Къде Мия намира снимката? | В една книга. | В една чанта. | В гаража.
    - Кой е мъжът на снимката? | Господин Силва. | Синът на господин Силва. | Съпругът на Сара.

at-home:
  title: У дома
  patterns:
    describing-things:
      name: Какво е нещо
      shape: S е C
      notes: complement-after-verb adjective-agrees
      forms:
        - студен, студена, студено, студени
        - малък, малка, малко, малки
    what-is-there:
      name: Какво има някъде
      shape:
        - P има O
        - P няма O
      notes: existence-with(има) absence-with(няма) word-never-changes(има)
  sentences:
    describing-things.1:
      say: S кухнята=kitchen+DEFINITE | V е=be | C малка=small+FEMININE@adjective-agrees .
      also: C V S
      not: малка > малък / малко / малки @adjective-agrees
    describing-things.2:
      say: S водата=water+DEFINITE | V е=be | C студена=cold+FEMININE@adjective-agrees .
      also: C V S
      not: е студена > е студен / е студено @noun-gender(вода,FEMININE) / са студена @verb-agrees
    describing-things.3:
      say: S къщата=house+DEFINITE Ви=your:Ви+POLITE | V е=be | C красива=beautiful+FEMININE@adjective-agrees !
      also:
        - C V S
        - красива Ви е къщата!
    describing-things.4:
      say: S кърпите=towel+PLURAL+DEFINITE | C@focus-before-verb чисти=clean+PLURAL@adjective-agrees ли=QUESTION | V@verb-after-focus са=be ?
      also: C V S
      not: чисти ли са > чиста ли са @adjective-agrees / чисти ли е @verb-agrees / чисти ли @word-needed(са)
    describing-things.5:
      say: M@emphasis-first много=very | V съм=be+i | C уморена=tired+FEMININE@form-matches-speaker .
      also: M C V / C V M
      not: уморена > уморен @form-matches-speaker / уморено / уморени @adjective-agrees
    what-is-there.1:
      say: P в=in градината=garden+DEFINITE | V има=exist@existence-with(има) | O@existing-thing-after-verb дърво=tree .
      also: V O P / O V P
      not: има > имат @word-never-changes(има) / е има @word-not-needed(е) / то има @word-not-needed(то)
    what-is-there.2:
      say: P на=on рафта=shelf+DEFINITE | V има=exist@word-never-changes(има) | O@existing-thing-after-verb чаши=cup+PLURAL .
      also: V O P / O V P
    what-is-there.3:
      say: V има=exist@existence-with(има) ли=QUESTION | O@existing-thing-after-verb душ=shower | P в=in банята=bathroom+DEFINITE ?
      also: P (V O) / V P O / O (V P)
      not: има ли > ли има @question-particle-after-focus(ли) / е ли @existence-with(има) / има ли е @word-not-needed(е)
    what-is-there.4:
      say: P в=in хладилника=fridge+DEFINITE | V няма=exist:няма+none@absence-with(няма) | O мляко=milk .
      also: V O P / O (P V) / P O V
      not: няма > не има @absence-with(няма) / не няма @negative-in-verb / е няма @word-not-needed(е)
    what-is-there.5:
      say: P в=in стаята=room+DEFINITE ми=my:ми | V има=exist@existence-with(има) | O@existing-thing-after-verb мишка=mouse !
      also: V O P / O V P
    story.1:
      say: S апартаментът=apartment+DEFINITE на=of Мия=mia | V е=be | C хубав=nice , | L2 но=but | V2@verb-first-no-subject няма=exist:няма+none | O2 столове=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T днес=today | V е=be | S рожденият=birthday+DEFINITE ѝ=her:ѝ ден=day>birthday , | L2 а=and:а | S2 тя=she | V2 е=be | C2 сама=alone .
      clauses: 2=main
    story.3:
      say: T вечерта=evening+in | S тя=she | V чува=hear | O шум=noise .
    story.4:
      say: P пред=in-front>at вратата=door+DEFINITE | V има=exist | O@existing-thing-after-verb хора=people !
    story.5:
      say: S това=this:това>they | V са=be | C съседите=neighbor+PLURAL+DEFINITE ѝ=her:ѝ .
    story.6:
      say: S Том=tom | V носи=bring:нося | O торта=cake | L2 и=and | S2 всеки=everyone:всеки | V2 носи=bring:нося | O2 по_един=one стол=chair .
      clauses: 2=main
    story.7:
      say: T сега=now | S апартаментът=apartment+DEFINITE | V е=be | C пълен=full | L2 и=and | S2 Мия=mia | V2 е=be | C2 щастлива=happy .
      clauses: 2=main
  questions:
    - Кой е пред вратата? | Съседите на Мия. | Родителите на Мия. | По-големият брат на Мия.
    - Какво носи всеки? | Стол. | Чаша. | Книга.

food:
  title: Храна
  patterns:
    liking-things:
      name: Какво харесваме
      shape:
        - S обичам O
        - S харесвам O
      notes: like-with(обичам) like-with(харесвам) no-article
      forms:
        - обичам шоколад
        - харесвам този ресторант
    wanting-and-ordering:
      name: Желания и поръчки
      shape:
        - S искам O
        - бих искал O , моля
      notes: want-with(искам) request-with(бих_искал) verb-agrees-gender
      forms:
        - искам → бих искал, бих искала
        - искаме → бихме искали
  sentences:
    liking-things.1:
      say: S [ аз=i ] | V обичам=love>like@like-with(обичам) | O шоколад=chocolate@no-article .
      also: S O V
      not: аз обичам > ми обичам @like-with(обичам) / аз обича @verb-agrees / аз обичам на @verb-takes-direct-object(обичам)
    liking-things.2:
      say: S [ ти=you ] | V обичаш=love>like@like-with(обичам) ли=QUESTION | O сирене=cheese ?
      also: S O V / V S O
    liking-things.3:
      say: S дъщеря=daughter ми=my:ми | V не=not обича=love>like@like-with(обичам) | O зеленчуци=vegetable+PLURAL .
      also: (S O) V
      not: не обича > обича не @negation-before-verb / не обичат / не обичам @verb-agrees
    liking-things.4:
      say: S [ ние=we ] | V харесваме=like@like-with(харесвам) | O този=this ресторант=restaurant .
      also: S O V
      not: харесваме този > харесват този @verb-agrees / харесваме тази / харесваме това @noun-gender(ресторант,MASCULINE)
    liking-things.5:
      say: S децата=child+PLURAL+DEFINITE | V обожават=adore>love@like-with(обожавам) | O сладолед=ice-cream .
      also: O V S
    wanting-and-ordering.1:
      say: S [ аз=i ] | V искам=want@want-with(искам) | O сандвич=sandwich .
      also: S O V
      not: искам > иска / искаш @verb-agrees / искам да @word-not-needed(да)
    wanting-and-ordering.2:
      say: V искате=want+you:Вие@polite-you(искате) ли=QUESTION | O захар=sugar ?
      also:
        - O V
        - захар ли искате?
    wanting-and-ordering.3:
      say: S [ тя=she ] | V не=not иска=want@want-with(искам) | O ориз=rice .
      also: (S O) V
      not: не иска > иска не @negation-before-verb / не искам @verb-agrees / не е иска @word-not-needed(е)
    wanting-and-ordering.4:
      say: V бих=CONDITIONAL+i@request-with(бих_искала) искала=want+FEMININE | O [ една=one ] салата=salad , | X [ моля=please ] .
      also:
        - X , V O / O V , X
        - V , X , O
        - искам една салата, моля.
        - моля, искам една салата.
      not: бих искала > бих искал @form-matches-speaker / бих искам @verb-form-after(бих,PARTICIPLE) / бих искали @verb-agrees
    wanting-and-ordering.5:
      say: V бихме=CONDITIONAL+we@request-with(бихме_искали) искали=want+PLURAL | O сок=juice , | X [ моля=please ] .
      also:
        - X , V O / O V , X
        - V , X , O
        - искаме сок, моля.
        - моля, искаме сок.
      not: бихме искали > бихме искаме @verb-form-after(бихме,PARTICIPLE) / бихме искал / бих искали @verb-agrees
    story.1:
      say: S Сара=sara | V е=be | C гладна=hungry | L2 и=and | V2 иска=want | O2 супа=soup .
      clauses: 2=main
    story.2:
      say: S Омар=omar | V готви=cook , | L2 но=but | S2 супата=soup+DEFINITE му=his:му | V2 е=be | C2 много=very солена=salty .
      clauses: 2=main
    story.3:
      say: V харесва=like@liked-thing-is-subject(харесва_ми) ли=QUESTION | E ти=you+DATIVE | S супата=soup+DEFINITE ми=my:ми ?
    story.4:
      say: V@verb-before-new-subject харесва=like | E ми=i+DATIVE | S@new-subject-last купата=bowl+DEFINITE .
    story.5:
      say: S Омар=omar | V опитва=taste-verb | O супата=soup+DEFINITE | L2 и=and | V2 се=REFLEXIVE обажда=call | P2 в=in един=one+INDEFINITE ресторант=restaurant .
      clauses: 2=main
    story.6:
      say: V бихме=CONDITIONAL+we искали=want | O една=one пица=pizza , | X моля=please .
    story.7:
      say: S сервитьорът=waiter+DEFINITE | T вече=already | V знае=know | O адреса=address+DEFINITE им=their:им .
  questions:
    - Какво харесва Сара? | Купата. | Супата. | Хляба.
    - Какво поръчва Омар? | Пица. | Салата. | Ориз.

shopping:
  title: Пазаруване
  patterns:
    what-kind:
      name: Какъв, каква, какво
      shape: S V O
      notes: adjective-before-noun adjective-agrees definite-ending
      forms:
        - нов, нова, ново, нови
        - роклята → червената рокля
    counting-and-amounts:
      name: Брой и количество
      shape:
        - S V три O
        - S V много O
      notes: word-before-noun(три) plural-form form-of-word(домат,три_домата)
      forms:
        - домат → два домата, много домати
        - бутилка → две бутилки
        - яйце → две яйца
  sentences:
    what-kind.1:
      say: S [ аз=i ] | V искам=want | O бяла=white+FEMININE@adjective-before-noun риза=shirt .
      also: S O V
      not: бяла > бял / бяло / бели @adjective-agrees
    what-kind.2:
      say: S Нина=nina | V има_нужда=need | O от=of:от нови=new+PLURAL@adjective-agrees обувки=shoe+PLURAL .
      also: O V S / S O V
      not: нови обувки > нова обувки / нов обувки @adjective-agrees / обувки нови @adjective-before-noun
    what-kind.3:
      say: V имате=have+you:Вие ли=QUESTION | O голяма=big+FEMININE@adjective-before-noun кутия=box ?
      also: O V
    what-kind.4:
      say: S [ тя=she ] | V харесва=like | O червената=red+DEFINITE@definite-ending рокля=dress .
      also: O V S / S O V
      not: червената рокля > червена роклята @form-of-word(червена,червената) / червената роклята @word-not-needed(-та) / червеното рокля @adjective-agrees
    what-kind.5:
      say: S това=this:това>that | V е=be | C добра=good+FEMININE@adjective-agrees цена=price .
      also: C V S
      not: добра > добър / добро @noun-gender(цена,FEMININE) / добре @word-for-this-sense(добра,добре)
    counting-and-amounts.1:
      say: S Том=tom | V купува=buy | O три=three домата=tomato@form-of-word(домат,три_домата) .
      also: O V S
      not: три домата > три домат / три домати @form-of-word(домат,три_домата) / три на домата @word-not-needed(на)
    counting-and-amounts.2:
      say: V@verb-before-new-subject трябват=need:трябва_ми@liked-thing-is-subject(трябва_ми) | E ни=we+DATIVE | S@new-subject-last шест=six яйца=egg+PLURAL@plural-form .
      also: S E V
      not: трябват ни шест яйца > трябват ни шест яйце @plural-form / ни трябват шест яйца @clitic-second / трябваме шест яйца @liked-thing-is-subject(трябва_ми)
    counting-and-amounts.3:
      say: V бих=CONDITIONAL+i искал=want | O две=two+FEMININE@word-agrees-with(две,бутилки) бутилки=bottle+PLURAL вода=water .
      also: O V
      not: две бутилки > два бутилки @noun-gender(бутилка,FEMININE) / две бутилка @plural-form / две бутилки на @word-not-needed(на)
    counting-and-amounts.4:
      say: P на=on тази=this улица=street | V има=exist | O@existing-thing-after-verb много=many@word-never-changes(много) магазини=store+PLURAL .
      also: V O P / O V P
      not: много магазини > много магазин / много магазина @number-takes-form(много,PLURAL) / много на магазини @word-not-needed(на)
    counting-and-amounts.5:
      say: S [ аз=i ] | V имам=have | O малко=a-little@word-never-changes(малко) пари=money .
      also: S O V
    story.1:
      say: S Лео=leo | V иска=want | O ново=new палто=coat .
    story.2:
      say: S той=he и=and Мия=mia | V са=be | P в=in скъп=expensive магазин=store .
    story.3:
      say: S Лео=leo | V пробва=try-on | O пет=five черни=black и=and четири=four сини=blue палта=coat+PLURAL .
    story.4:
      say: S тези=this палта=coat+PLURAL | X не=not | E му=he+DATIVE | V харесват=like .
    story.5:
      say: T после=then | V вижда=see+he | O кафяво=brown палто=coat | P на=on един=one+INDEFINITE стол=chair .
    story.6:
      say: V искам=want+i | O това=this красиво=beautiful палто=coat !
    story.7:
      say: X Лео=leo , | S това=this:това>that | V е=be | C старото=old+DEFINITE ти=your:ти палто=coat .
  questions:
    - Колко черни палта пробва Лео? | Пет. | Четири. | Две.
    - Кое палто харесва Лео? | Старото си палто. | Едно синьо палто. | Палтото на Мия.

getting-to-know-you:
  title: Запознанство
  patterns:
    asking-what-who:
      name: Въпроси с „какво“ и „кой“
      shape:
        - какво V S ?
        - кой V O ?
      notes: question-word-first verb-after-question-word word-not-needed(ли)
      forms: кой, коя, кое, кои
    asking-where-when:
      name: Въпроси с „къде“ и „кога“
      shape:
        - къде V S ?
        - кога V S ?
      notes: question-word-first verb-after-question-word subject-after-verb
  sentences:
    asking-what-who.1:
      say: O какво=what@question-word-first | V учиш=study | S [ ти=you ] ?
      also: S O V
      not: какво учиш > какво учиш ли @word-not-needed(ли) / какъв учиш @word-for-this-sense(какво,какъв) / какво уча @verb-agrees
    asking-what-who.2:
      say: M как=how>what | V се=REFLEXIVE@reflexive-verb(се) казвате=call-name:казвам_се+you:Вие>name ?
      not: как се казвате > какво се казвате @word-for-this-sense(как,какво) / как казвате се @clitic-second / как сте казвате @reflexive-verb(се)
    asking-what-who.3:
      say: C коя=who+FEMININE@word-agrees-with(коя,жена) | V е=be | S онази=that висока=tall жена=woman ?
      also: S C V
      not: коя > кой / кое / кои @word-agrees-with(коя,жена)
    asking-what-who.4:
      say: O какво=what@question-word-first | V означава=mean | S тази=this дума=word ?
      also: S O V
    asking-what-who.5:
      say: S кой=who@question-word-first | V има=have | O въпрос=question ?
      also: O S V
      not: кой има > който има @word-for-this-sense(кой,който) / кого има @word-for-this-sense(кой,кого) / кой имат @verb-agrees
    asking-where-when.1:
      say: P къде=where@question-word-first | V живееш=live | S [ ти=you ] ?
      also: S P V
      not: къде живееш > къде живееш ли @word-not-needed(ли) / в къде живееш @word-not-needed(в) / където живееш @word-for-this-sense(къде,където)
    asking-where-when.2:
      say: T кога=when@question-word-first | V започва=start | S партито=party+DEFINITE ?
      also: S T V
      not: кога започва > когато започва @word-for-this-sense(кога,когато) / кога е започва @word-not-needed(е) / в кога започва @word-not-needed(в)
    asking-where-when.3:
      say: P къде=where@question-word-first | V е=be | S тоалетната=restroom+DEFINITE ?
      also: S P V
      not: къде е тоалетната > къде тоалетната е @verb-after-question-word / е къде тоалетната @clitic-second / къде тоалетната @word-needed(е)
    asking-where-when.4:
      say: T кога=when@question-word-first | V затваря=close | S библиотеката=library+DEFINITE ?
      also: S T V
    asking-where-when.5:
      say: P къде=where@question-word-first | V са=be | S гостите=guest+PLURAL+DEFINITE ни=our:ни ?
      also:
        - S P V
        - къде ни са гостите?
    story.1:
      say: S Лео=leo | V разговаря=talk | M с=with една=one+INDEFINITE жена=woman | P във=on:в влака=train+DEFINITE .
    story.2:
      say: P къде=where | V работите=work+you:Вие ?
    story.3:
      say: V работя=work+i | P в=in офис=office | Pb близо_до=near стария=old+DEFINITE мост=bridge .
    story.4:
      say: S по-малката=younger-sister+PART ми=my:ми сестра=younger-sister | X@particle-after-focus(също) също=also | V работи=work | P там=there | L2 и=and | S2 шефката=boss:шефка+DEFINITE ѝ=her:ѝ | V2 е=be | C2 много=very строга=strict !
      clauses: 2=main
    story.5:
      say: M как=how>what | V се=REFLEXIVE казва=call-name:казвам_се>name | S сестра=younger-sister:сестра Ви=your:Ви+POLITE ?
    story.6:
      say: V казва=call-name:казвам_се+she>name се=REFLEXIVE | C Мия=mia .
    story.7:
      say: S аз=i | V съм=be | C нейната=her+DEFINITE много=very строга=strict шефка=boss:шефка .
  questions:
    - Къде е офисът? | Близо до моста. | Близо до библиотеката. | Близо до хотела.
    - Коя е жената във влака? | Шефката на Мия. | Лекарката на Мия. | Съседката на Мия.

in-town:
  title: В града
  patterns:
    going-and-coming:
      name: Накъде и откъде
      shape:
        - S отивам на P
        - S идвам от P
      notes: destination-marker(на) destination-marker(до) source-marker(от)
    giving-instructions:
      name: Указания
      shape:
        - V O
        - не V O
      notes: command-form verb-first-in-command negative-command-with(не)
      forms:
        - отворя → отвори, отворете
        - изчакам → изчакай, изчакайте
        - забрави → не забравяй
  sentences:
    going-and-coming.1:
      say: S Том=tom | V отива=go | P на=to@destination-marker(на) пазара=market+DEFINITE .
      also: P V S / S P V
      not: на пазара > пазара @word-needed(на) / пазара на @word-before-noun(на) / на пазарът @subject-marker(-ът)
    going-and-coming.2:
      say: S този=this влак=train | V идва=come | P от=from@source-marker(от) Париж=paris .
      also: P V S / S P V
      not: от Париж > Париж @word-needed(от) / из Париж @source-marker(от) / Париж от @word-before-noun(от)
    going-and-coming.3:
      say: S този=this автобус=bus | V отива=go ли=QUESTION | P до=to:до@destination-marker(до) летището=airport+DEFINITE ?
      also:
        - V (S P) / P V S / S P V
        - този автобус до летището ли отива?
        - до летището ли отива този автобус?
    going-and-coming.4:
      say: T в=on:в събота=saturday | S [ ние=we ] | V ходим=go:ходя@motion-verb-kind(ходя) | P на=to@destination-marker(на) плаж=beach .
      also: S (V (P T) / T V P / P V T)
      not: на плаж > плаж @word-needed(на) / плаж на @word-before-noun(на) / при плаж @destination-marker(на)
    going-and-coming.5:
      say: S [ аз=i ] | V ходя=go:ходя>walk | M пеша=walk:пеша | P от=from@source-marker(от) гарата=station+DEFINITE | Pb до=to:до@destination-marker(до) офиса=office+DEFINITE .
      also:
        - S V P Pb M / (S P-Pb) V M / S M V P Pb
        - S V M Pb P / S P V (M Pb) / S V P M Pb
    giving-instructions.1:
      say: V отворете=open+IMPERATIVE+POLITE@command-form | O вратата=door+DEFINITE , | X [ моля=please ] .
      also: X , V O / V , X , O
      not: отворете > отворите / отворя @command-form / отвори @form-matches-listener
    giving-instructions.2:
      say: V завийте=turn+IMPERATIVE+POLITE@command-form | P надясно=right-direction | Pb на=at:на ъгъла=corner+DEFINITE .
      also: Pb V P / V Pb P
      not: завийте > завиете / завия @command-form / завий @form-matches-listener
    giving-instructions.3:
      say: V погледни=look:поглеждам+IMPERATIVE@command-form | O картата=map+DEFINITE .
      also: O V
      not: погледни > погледнеш / погледна @command-form / погледнете @form-matches-listener
    giving-instructions.4:
      say: V не=not@negative-command-with(не) забравяй=forget+IMPERATIVE+IMPERFECTIVE | O билета=ticket+DEFINITE [ си=own:си>your@own-possessive(си) ] !
      also:
        - O V
        - не си забравяй билета!
      not: не забравяй > не забрави @form-needed(IMPERFECTIVE) / забравяй не @negation-before-verb / няма забравяй @negative-command-with(не)
    giving-instructions.5:
      say: V изчакайте=wait:изчаквам+IMPERATIVE+PLURAL@command-form | P тук=here , | X [ моля=please ] .
      also: X , (V P) / V , X , P / P V , X
      not: изчакайте > изчакате / изчакам @command-form / изчакай @form-matches-listener
    story.1:
      say: S Мия=mia | V отива=go | P в=to:в парка=park+DEFINITE | M с=with кучето=dog+DEFINITE на=of Том=tom .
    story.2:
      say: S тя=she | V забравя=forget | O пътя=way-route+DEFINITE към=toward дома=home+DEFINITE | L2 и=and | V2 се=REFLEXIVE обажда=call | R2 на=to Том=tom .
      clauses: 2=main
    story.3:
      say: V не=not се=REFLEXIVE притеснявай=worry+IMPERATIVE , | V2 върви=walk+IMPERATIVE>follow | P2 след=after кучето=dog+DEFINITE .
      clauses: 2=main
    story.4:
      say: S кучето=dog+DEFINITE | V тича=run | P от=from парка=park+DEFINITE | Pb до=to:до пазара=market+DEFINITE .
    story.5:
      say: P там=there | S кучето=dog+DEFINITE | V сяда=sit-down>sit | L2 и=and | V2 гледа=look | O2 един=one+INDEFINITE голям=big кокал=bone .
      clauses: 2=main
    story.6:
      say: S Мия=mia | V чака=wait | T@duration-after-verb десет=ten минути=minute+PLURAL | L2 и=and | T2 после=then | V2 купува=buy | O2 кокала=bone+DEFINITE .
      clauses: 2=main
    story.7:
      say: T сега=now | S кучето=dog+DEFINITE | V си=REFLEXIVE спомня=remember:спомням_си | O пътя=way-route+DEFINITE към=toward дома=home+DEFINITE !
  questions:
    - Докъде тича кучето? | До пазара. | До гарата. | До плажа.
    - Какво купува Мия? | Кокал. | Карта. | Билет.

free-time:
  title: Свободно време
  patterns:
    being-able:
      name: Какво можем
      shape: S мога да V
      notes: ability-with(мога) verb-linker(да) verb-agrees
      forms:
        - аз → мога да плувам
        - ти → можеш да плуваш
        - той → може да плува
    how-often:
      name: Колко често
      shape:
        - S често V O
        - S V всеки ден
      notes: frequency-before-verb time-after-verb present-for-habit
  sentences:
    being-able.1:
      say: S [ аз=i ] | V мога=can@ability-with(мога) | Vb да=LINKER@verb-linker(да) плувам=swim .
      also: S Vb V
      not: да плувам > плувам @word-needed(да) / да плува @verb-agrees / че плувам @verb-linker(да)
    being-able.2:
      say: S Омар=omar | V може=can@ability-with(мога) | Vb да=LINKER свири=play-music | O на=on@verb-takes-preposition(свиря,на) китара=guitar .
      also: O V Vb S / (S O) V Vb
      not: да свири > свири @word-needed(да) / да свиря @verb-agrees / да играе @word-for-this-sense(свиря,играя)
    being-able.3:
      say: S [ ти=you ] | V можеш=can@ability-with(мога) ли=QUESTION | Vb да=LINKER танцуваш=dance ?
      also: V S Vb / S Vb V
      not: ли да танцуваш > ли танцуваш @word-needed(да) / да ли танцуваш @question-particle-after-focus(ли) / ли да танцувам @verb-agrees
    being-able.4:
      say: S баща=father ми=my:ми | V не=not може=can@ability-with(мога) | Vb да=LINKER пее=sing .
      also: S Vb V / V Vb S
    being-able.5:
      say: S [ ние=we ] | V можем=can@ability-with(мога) | Vb да=LINKER дойдем=come+PERFECTIVE | T утре=tomorrow .
      also:
        - (S T) V Vb / S V T Vb
        - ние ще можем да дойдем утре.
        - утре ние ще можем да дойдем.
        - ние утре ще можем да дойдем.
      not: да дойдем > дойдем @word-needed(да) / да дойде @verb-agrees / ще дойдем @verb-linker(да)
    how-often.1:
      say: S Лео=leo | T често=often | V пътува=travel@present-for-habit .
      also: S V T / T (V S)
      not: често пътува > чест пътува @form-of-word(чест,често) / често е пътува @word-not-needed(е) / често пътувам @verb-agrees
    how-often.2:
      say: S [ аз=i ] | V чета=read@present-for-habit | T всеки=every ден=day .
      also: (S T) V
      not: всеки ден > всяка ден / всяко ден @noun-gender(ден,MASCULINE) / ден всеки @word-before-noun(всеки)
    how-often.3:
      say: S [ ние=we ] | T понякога=sometimes | V гледаме=watch@present-for-habit | O стари=old филми=movie+PLURAL .
      also: T S V O / S V (O T)
    how-often.4:
      say: S [ тя=she ] | T винаги=always | V слуша=listen@verb-takes-direct-object(слушам) | O музика=music | P в=in колата=car+DEFINITE .
      also: (S P) T V O / S T P V O / S V O T P / S T V P O / S V T O P
      not: слуша музика > слуша на музика / слуша към музика @verb-takes-direct-object(слушам) / слушам музика @verb-agrees
    how-often.5:
      say: S [ те=they ] | V играят=play@present-for-habit | O тенис=tennis | T веднъж=once в=in>every седмицата=week+DEFINITE .
      also: (S T) V O / S V T O / S O V T
    story.1:
      say: S Нина=nina | T често=often | V ходи=go:ходя | P на=to реката=river+DEFINITE , | L2 но=but | V2 не=not може=can+she да=LINKER плува=swim .
      clauses: 2=main
    story.2:
      say: S господин_Силва=mr-silva | V плува=swim | P там=there | T всяка=every сутрин=morning .
    story.3:
      say: V можете=can+you:Вие ли=QUESTION | Vb да=LINKER ме=i+ACCUSATIVE научите=teach:научавам ?
    story.4:
      say: "X да=yes , | L но=but | S и=also:и аз=i | V имам_нужда=need | O от=of:от помощ=help-noun : | V2 не=not мога=can+i да=LINKER изпращам=send | O2 снимки=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: S те=they | V се=REFLEXIVE упражняват=practice-verb | M заедно=together | T всяка=every събота=saturday .
    story.6:
      say: T сега=now | S Нина=nina | V може=can да=LINKER плува=swim .
    story.7:
      say: L а=and:а | S господин_Силва=mr-silva | T всеки=every ден=day | V изпраща=send | O по=PARTICLE двайсет=twenty снимки=photo+PLURAL на=of котката=cat+DEFINITE си=own:си>his !
  questions:
    - Колко често Нина и господин Силва се упражняват заедно? | Всяка събота. | Всяка сутрин. | Всяка неделя.
    - Какво има на снимките на господин Силва? | Котката му. | Градината му. | Реката.
