people-and-things:
  title: Хора и предмети
  patterns:
    one-who-does:
      name: Описание чрез това, което някой или нещо прави
      shape:
        - V O , който V …
        - S , който V … , е C
      notes: relative-with(който) relative-after-noun word-for-this-sense(който,кой)
      forms: който, която, което, които
    thing-acted-on:
      name: Описание чрез това, което се прави с нещо
      shape:
        - V O , който S V
        - S , когото V , е C
      notes: relative-with(който) word-needed(който) animate-object
      forms:
        - документът, който изпратихте
        - човекът, когото наехме
  sentences:
    one-who-does.1:
      say: V познавам=know-person+i | O [ един=one+INDEFINITE ] механик=mechanic , | S2 който=RELATIVE+MASCULINE@relative-with(който) | V2 поправя=repair | O2 стари=old мотори=motorcycle+PLURAL .
      clauses: 2=in-O
      not: който > кой @word-for-this-sense(който,кой) / когото / която @relative-word-form
    one-who-does.2:
      say: S жената=woman+DEFINITE , | S2 която=RELATIVE+FEMININE@word-agrees-with(която,жената) | V2 живее=live | P2 на_горния_етаж=upstairs , | V е=be | C архитектка=architect:архитектка .
      clauses: 2=in-S
      also: C V S , S2 V2 P2
      not: която > който / което @word-agrees-with(която,жената) / коя @word-for-this-sense(която,коя)
    one-who-does.3:
      say: S това=this:това ли=QUESTION | V е=be | C фериботът=ferry+DEFINITE , | S2 който=RELATIVE@relative-with(който) | V2 отива=go | P2 до=to:до острова=island+DEFINITE ?
      clauses: 2=in-C
      also:
        - C , S2 V2 P2 , S V
        - това фериботът ли е, който отива до острова?
    one-who-does.4:
      say: V@verb-before-new-subject трябват=need:трябва_ми | E ни=we+DATIVE | S@new-subject-last доброволци=volunteer+PLURAL , | S2 които=RELATIVE+PLURAL@word-agrees-with(които,доброволци) | V2 говорят=speak | M2 свободно=fluently | O2 два=two езика=language .
      clauses: 2=in-S
      also: V E S , S2 (V2 O2 M2 / M2 V2 O2)
      not: които > който @word-agrees-with(които,доброволци) / кои @word-for-this-sense(които,кои) / че @relative-with(които)
    one-who-does.5:
      say: S съседите=neighbor+PLURAL+DEFINITE ми=my:ми | V имат=have | O кученце=puppy , | S2 което=RELATIVE+NEUTER@word-agrees-with(което,кученце) | V2 лае=bark | T2 [ по=PARTICLE ] цяла=whole>all нощ=night .
      clauses: 2=in-O
      also: S V O , S2 T2 V2
    thing-acted-on.1:
      say: S паят=pie+DEFINITE , | O2 който=RELATIVE@relative-with(който) | S2 Том=tom | V2 изпече=bake:изпичам+PAST , | V е=be | C [ много=very ] вкусен=delicious .
      clauses: 2=in-S
      also: S , O2 V2 S2 , V C / C V S , O2 (S2 V2)
      not: който > когото @animate-or-thing(когото,който) / която @word-agrees-with(който,паят) / че @relative-with(който)
    thing-acted-on.2:
      say: V не=not мога=can+i да=LINKER отворя=open | O документа=document+DEFINITE , | O2 който=RELATIVE@relative-with(който) | V2 изпратихте=send+PAST+you:Вие .
      clauses: 2=in-O
      also: O , O2 V2 , V
      not: който изпратихте > изпратихте @word-needed(който) / че изпратихте / какво изпратихте @relative-with(който)
    thing-acted-on.3:
      say: S Сара=sara | V носи=wear | O огърлицата=necklace+DEFINITE , | O2 която=RELATIVE@word-agrees-with(която,огърлицата) | S2 Омар=omar | R2 ѝ=she+DATIVE | V2 подари=give:подарявам+PAST .
      clauses: 2=in-O
      also: S V O , O2 R2 V2 S2
    thing-acted-on.4:
      say: S счетоводителят=accountant+DEFINITE , | O2 когото=RELATIVE+OBJECT@animate-object | V2 наехме=hire+PAST+we , | V е=be | C много=very надежден=reliable .
      clauses: 2=in-S
      also: C V S , O2 V2
      not: когото > кого @word-for-this-sense(когото,кого) / които @relative-word-form / на когото @verb-takes-direct-object(наемам)
    thing-acted-on.5:
      say: P къде=where | V са=be | S сувенирите=souvenir+PLURAL+DEFINITE , | O2 които=RELATIVE@word-agrees-with(които,сувенирите) | V2 купи=buy+PAST+you ?
      clauses: 2=in-S
      also: S , O2 V2 , P V
    story.1:
      say: S Мия=mia | V не=not може=can да=LINKER намери=find | O ръкавиците=glove+PLURAL+DEFINITE , | O2 които=RELATIVE | V2 е=AUXILIARY+she изплела=knit:изплитам+PARTICIPLE | T2 миналата=last-previous+DEFINITE зима=winter .
      clauses: 2=in-O
    story.2:
      say: V пита=ask+she | O господин_Силва=mr-silva , съседа=neighbor+DEFINITE , | S2 който=RELATIVE | V2 забелязва=notice | O2 всичко=everything .
      clauses: 2=in-O
    story.3:
      say: V познавам=know-person+i | O една=one+INDEFINITE крадла=thief:крадла , | S2 която=RELATIVE | V2 отмъква=steal:отмъквам | O2 меки=soft и=and топли=warm неща=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P в=in мазето=basement+DEFINITE му=his:му | S три=three мънички=tiny котета=kitten+PLURAL | V спят=sleep | Pb върху=on:върху ръкавиците=glove+PLURAL+DEFINITE .
    story.5:
      say: S Мия=mia | V прощава=forgive | R на=to майка=mother им=their:им | L2 и=and | R2 ѝ=she+DATIVE | V2 донася=bring | O2 и=also:и шал=scarf .
      clauses: 2=main
  questions:
    - Къде са ръкавиците? | В едно мазе. | В една градина. | Под едно легло.
    - Какво донася Мия на майката на котетата? | Шал. | Малко мляко. | Възглавница.

arrangements:
  title: Уговорки
  patterns:
    real-condition:
      name: Какво ще стане при дадено условие
      shape:
        - ако S V , S ще V
        - S ще V , ако S V
      notes: condition-with(ако) present-for-future future-with(ще)
    exception-or-requirement:
      name: Единственото изключение или изискване
      shape:
        - няма да V , освен ако не V
        - S V , стига да V
      notes: unless-with(освен_ако) empty-negative(освен_ако) provided-with(стига_да)
  sentences:
    real-condition.1:
      say: L2 ако=if@condition-with(ако) | T2 утре=tomorrow | V2 вали=rain-verb@present-for-future , | V ще=FUTURE отменим=cancel+we | O пикника=picnic+DEFINITE .
      also:
        - (L2 V2 T2 / T2 , L2 V2) , V O / V O , L2 (T2 V2)
        - T2 V O , L2 V2 / V O T2 , L2 V2 / L2 V2 , (T2 V-O)
      not: ако > дали @word-for-this-sense(ако,дали) / ако да @word-not-needed(да) / ако че @word-not-needed(че)
    real-condition.2:
      say: L2 ако=if@condition-with(ако) | V2 се=REFLEXIVE запишете=register+you:Вие | T2 днес=today , | V ще=FUTURE получите=get+you:Вие | O отстъпка=discount .
      also: L2 T2 V2 , V O / V O , L2 (T2 V2)
      not: ако се запишете > ако запишете се @pronoun-before-verb / дали се запишете @word-for-this-sense(ако,дали) / ако да се запишете @word-not-needed(да)
    real-condition.3:
      say: V обадете=call+IMPERATIVE | R ми=i+DATIVE | X@clitic-cluster се=REFLEXIVE>call | T веднага=immediately , | L2 ако=if@condition-with(ако) | S2 болката=pain+DEFINITE | V2 се=REFLEXIVE засили=grow:засилвам_се>become+bad .
      also: (V R X T / T R X V) , L2 (S2 V2) / L2 (S2 V2) , (V R X T / T R X V / R X V T)
    real-condition.4:
      say: L2 ако=if@condition-with(ако) | S2 Лео=leo | V2 получи=get | O2 визата=visa+DEFINITE [ си=own:си>his ] , | V ще=FUTURE лети=fly+he | P за=for>to Индия=india .
      also:
        - S2 , L2 V2 O2 , V P / S2 V P , L2 V2 O2 / L2 V2 O2 , S2 V P
        - ако Лео си получи визата, ще лети за Индия.
        - ако си получи визата, Лео ще лети за Индия.
        - Лео ще лети за Индия, ако си получи визата.
      not: получи > да получи @word-not-needed(да) / получа / получат @verb-agrees
    real-condition.5:
      say: V мога=can+i ли=QUESTION | Vb да=LINKER [ си=REFLEXIVE ] получа=get | O парите=money+DEFINITE>refund | M обратно=back>refund , | L2 ако=if@condition-with(ако) | S2 сандалите=sandal+PLURAL+DEFINITE | V2 не=not [ ми=i+DATIVE ] станат=fit ?
      also:
        - V Vb (O M) , L2 (S2 V2) / L2 (S2 V2) , V Vb (O M)
        - мога ли да получа парите си обратно, ако сандалите не ми станат?
        - мога ли да получа обратно парите си, ако сандалите не ми станат?
        - мога ли да получа парите си обратно, ако не ми станат сандалите?
        - мога ли да получа обратно парите си, ако не ми станат сандалите?
        - ако сандалите не ми станат, мога ли да получа парите си обратно?
        - ако сандалите не ми станат, мога ли да получа обратно парите си?
        - ако не ми станат сандалите, мога ли да получа парите си обратно?
    exception-or-requirement.1:
      say: V няма=not+FUTURE да=LINKER ти=you+DATIVE се=REFLEXIVE обаждам=call+i , | L2 освен_ако=unless@unless-with(освен_ако) | V2@verb-after-linker [ не=not@empty-negative(освен_ако) ] е=be | C2 спешно=urgent .
      also: L2 V2 C2 , V
      not: освен_ако > освен / без / освен дали @fixed-expression(освен_ако)
    exception-or-requirement.2:
      say: V можеш=can+you>may-allowed да=LINKER вземеш=take>borrow | O микробуса=van+DEFINITE [ ми=my:ми ] , | L2 стига_да=as-long-as@provided-with(стига_да) | V2 караш=drive+you | M2 внимателно=carefully .
      also:
        - L2 V2 M2 , V O
        - можеш да ми вземеш микробуса, стига да караш внимателно.
        - стига да караш внимателно, можеш да ми вземеш микробуса.
      not: стига_да > стига @word-needed(да) / стига като @fixed-expression(стига_да) / стига_да ще @word-not-needed(ще)
    exception-or-requirement.3:
      say: V няма=not+FUTURE да=LINKER получим=get+we | O маса=table , | L2 освен_ако=unless@unless-with(освен_ако) | V2@verb-after-linker нямаме=have:нямам+not+we@empty-negative(освен_ако) | O2 резервация=reservation .
      also: L2 V2 O2 , (V O) / O V , L2 V2 O2
    exception-or-requirement.4:
      say: S всеки=every>any хостел=hostel | V става=fit>fine-acceptable , | L2 стига_да=as-long-as@provided-with(стига_да) | V2 е=be | C2 чист=clean .
      also: V S , L2 V2 C2 / L2 V2 C2 , (S V) / S , L2 V2 C2 , V
      not: стига_да е чист > стига_да чист е @clitic-second / стига е чист @word-needed(да) / стига_да е чиста @adjective-agrees
    exception-or-requirement.5:
      say: S оркестърът=orchestra+DEFINITE | V ще=FUTURE свири=play-music | P на_открито=outdoors , | L2 освен_ако=unless@unless-with(освен_ако) | V2@verb-after-linker няма=exist:няма+not@empty-negative(освен_ако) | O2 буря=storm .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P
    story.1:
      say: L2 ако=if | V2 гледаш_детето=babysit+you | T2 в=on:в събота=saturday , | V ще=FUTURE ти=you+DATIVE сготвя=cook:сготвям+i | O вечеря=dinner .
    story.2:
      say: S Нина=nina | V се=REFLEXIVE колебае=hesitate , | L2 защото=because | T2 още=still | V2 помни=remember+she | O2 ужасната=horrible+DEFINITE му=his:му зелева=cabbage:зелев супа=soup .
    story.3:
      say: S ние=we>i със=with>and Сара=sara | V ще=FUTURE пропуснем=miss-event | O джаз=jazz концерта=concert+DEFINITE , | L2 освен_ако=unless | V2 не=not помогнеш=help+you .
    story.4:
      say: V ще=FUTURE дойда=come+i , | L2 стига_да=as-long-as | V2 обещаеш=promise+you | V2b да=LINKER не=not готвиш=cook !
    story.5:
      say: T в=on:в събота=saturday | S Омар=omar | V поръчва=order | O пица=pizza , | L2 а=and:а | S2 дъщеря=daughter му=his:му | M2 сърдечно=warmly | V2 благодари=thank | R2 на=to Нина=nina .
      clauses: 2=main
  questions:
    - Къде искат да отидат Омар и Сара? | На концерт. | На сватба. | На ресторант.
    - Какво трябва да обещае Омар? | Да не готви. | Да не закъснява. | Да не пее.

what-happened:
  title: Какво се случи
  patterns:
    background-and-event:
      name: Какво ставаше, когато нещо се случи
      shape:
        - S V+ше , когато S V
        - докато S V+ше , S V
      notes: background-and-event(гладех,звънна) form-needed(IMPERFECT)
      forms:
        - гладя → гладех, гладеше, гладехме
        - спя → спях, спеше, спяха
    before-after-doing:
      name: Едно действие преди или след друго
      shape:
        - S V , преди да V
        - след като V , S V
      notes: before-with(преди_да) verb-form-after(преди_да,PRESENT) after-with(след_като)
  sentences:
    background-and-event.1:
      say: V гладех=iron-verb+IMPERFECT+i@background-and-event(гладех,звънна) | O [ една=one+INDEFINITE ] риза=shirt , | L2 когато=when-link | S2 телефонът=phone+DEFINITE | V2 звънна=ring-verb:звънвам+PAST .
      also: V O , L2 V2 S2 / L2 (S2 V2) , V O
      not: гладех > гладя @tense-matches-time / бях гладя @form-needed(IMPERFECT) / изгладех @imperfective-for-ongoing
    background-and-event.2:
      say: S Нина=nina | V нарани=hurt-injure+PAST | O китката=wrist+DEFINITE си=own:си>her , | L2 докато=while | V2 играеше=play+IMPERFECT+she@background-and-event(играеше,нарани) | O2 тенис=tennis .
      also:
        - L2 V2 O2 , S V O / S , L2 V2 O2 , V O / L2 S V2 O2 , V O
        - Нина си нарани китката, докато играеше тенис.
        - докато играеше тенис, Нина си нарани китката.
        - докато Нина играеше тенис, си нарани китката.
        - Нина, докато играеше тенис, си нарани китката.
      not: докато играеше > през играеше @word-for-this-sense(докато,през) / докато беше играе @form-needed(IMPERFECT) / докато да играеше @word-not-needed(да)
    background-and-event.3:
      say: V пресичахме=cross+IMPERFECT+we@background-and-event(пресичахме,спря) | O моста=bridge+DEFINITE , | L2 когато=when-link | S2 двигателят=engine+DEFINITE | V2 спря=stop+PAST .
      also: V O , L2 V2 S2 / L2 (S2 V2) , V O
    background-and-event.4:
      say: L2 докато=while | S2 всички=everyone | V2 спяха=sleep+IMPERFECT@background-and-event(спяха,влезе) , | P в=into къщата=house+DEFINITE | V@verb-before-new-subject влезе=enter+PAST | S@new-subject-last крадец=burglar .
      also:
        - L2 S2 V2 , (S V P / V S P) / (P V S / S V P / V S P) , L2 S2 V2
        - L2 V2 S2 , (P V S / S V P)
      not: спяха > спеше @verb-agrees / бяха спят / бяха спейки @form-needed(IMPERFECT)
    background-and-event.5:
      say: O какво=what | V правехте=do+IMPERFECT+you:Вие@background-and-event(правехте,чухте) , | L2 когато=when-link | V2 чухте=hear+PAST+you:Вие | O2 взрива=explosion+DEFINITE ?
      also: L2 V2 O2 , O V
    before-after-doing.1:
      say: V измий=wash:измивам+IMPERATIVE | X си=REFLEXIVE>your | O ръцете=hand+PLURAL+DEFINITE , | L2 преди=before@before-with(преди_да) да=LINKER | V2 докоснеш=touch+you | O2 раната=wound+DEFINITE .
      also: V O X , L2 V2 O2 / L2 V2 O2 , (V (X O) / X V O)
      not: преди да > преди @word-needed(да) / преди като / преди че @fixed-pair(преди,да)
    before-after-doing.2:
      say: L2 след=after@after-with(след_като) като=LINKER | V2 разопакова=unpack+PAST | O2 куфара=suitcase+DEFINITE [ си=own:си>her ] , | S Мия=mia | V подремна=nap:подремвам+PAST | M малко=a-little>short .
      also:
        - L2 V2 O2 , S M V / S (V M) , L2 V2 O2 / L2 S V2 O2 , (V M) / S , L2 V2 O2 , V M
        - след като си разопакова куфара, Мия подремна малко.
        - Мия подремна малко, след като си разопакова куфара.
        - след като разопакова куфара, Мия си подремна малко.
        - S M V , L2 V2 O2
        - след като Мия си разопакова куфара, подремна малко.
        - след като си разопакова куфара, Мия малко подремна.
        - Мия малко подремна, след като си разопакова куфара.
        - Мия, след като си разопакова куфара, подремна малко.
        - Мия си подремна малко, след като разопакова куфара.
      not: след като > след @word-needed(като) / след да @fixed-pair(след,като) / после че @after-with(след_като)
    before-after-doing.3:
      say: T винаги=always | V проверявам=check+i | O прогнозата=forecast+DEFINITE , | L2 преди=before@before-with(преди_да) да=LINKER | V2 отида=go+i | P2 за=for риба=fish>fish-verb .
      also: V T O , L2 V2 P2 / L2 V2 P2 , (T V) O / T L2 V2 P2 , V O
    before-after-doing.4:
      say: L2 след=after@after-with(след_като) като=LINKER | S2 маслото=butter+DEFINITE | V2 се=REFLEXIVE разтопи=melt , | V добави=add+IMPERATIVE | O другите=other+DEFINITE съставки=ingredient+PLURAL .
      also: L2 V2 S2 , V O / V O , L2 (S2 V2)
    before-after-doing.5:
      say: S [ те=they ] | V обсъдиха=discuss+PAST | O споразумението=agreement+DEFINITE , | L2 преди=before да=LINKER | O2 го=it+ACCUSATIVE | V2 подпишат=sign@verb-form-after(преди_да,PRESENT) .
      also:
        - L2 O2 V2 , S V O
        - преди да подпишат споразумението, те го обсъдиха.
        - S , L2 O2 V2 , V O
      not: да го подпишат > да го подписаха @verb-form-after(преди_да,PRESENT) / да подпишат го @pronoun-before-verb / го подпишат @word-needed(да)
    story.1:
      say: S Лео=leo | V чакаше=wait+IMPERFECT | P на=at:на летището=airport+DEFINITE | M с=with Мия=mia , | L2 когато=when-link | V2 забеляза=notice+PAST+he | O2 проблем=problem .
    story.2:
      say: L2 преди=before да=LINKER | V2 тръгна=leave+i | P2 от=from дома=home+DEFINITE , | V сложих=put+PAST+i | O паспорта=passport+DEFINITE си=own:си>my | P на=on>in сигурно=safe:сигурен място=place , | L3 но=but | P3 къде=where ?
      clauses: 3=main
    story.3:
      say: L2 след=after като=LINKER | V2 претърси=search-through+PAST | O2 целия=whole+DEFINITE>all му=his:му багаж=luggage , | S Мия=mia | V въздъхна=sigh+PAST | L3 и=and | V3 седна=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Лео=leo | V викаше=call:викам+IMPERFECT | O такси=taxi , | L2 когато=when-link | S2 тя=she | M2 изведнъж=suddenly | V2 се=REFLEXIVE изкикоти=giggle+PAST .
    story.5:
      say: O какво=what | V държиш=hold+you | P в=in другата=other+DEFINITE си=own:си>your ръка=hand ?
  questions:
    - Къде беше паспортът? | В ръката на Лео. | В багажа на Лео. | В дома на Лео.
    - Какво правеше Лео, когато Мия се изкикоти? | Викаше такси. | Купуваше билет. | Отваряше куфар.

goals:
  title: Цели
  patterns:
    own-purpose:
      name: С каква цел правим нещо
      shape: S V , за да V O
      notes: purpose-with(за_да) verb-form-after(за_да,PRESENT)
    purpose-for-others:
      name: Правим нещо заради друг
      shape:
        - S V , за да може S да V
        - S V , за да не V S
      notes: purpose-for-other-with(за_да) word-before-word(за_да,не) verb-form-after(за_да,PRESENT)
  sentences:
    own-purpose.1:
      say: S Том=tom | V спестява=save-money | O [ пари=money ] , | L2 за=for>so-that@purpose-with(за_да) да=LINKER | V2 отвори=open | O2 ресторант=restaurant .
      also:
        - L2 V2 O2 , S V O
        - Том спестява пари да отвори ресторант.
        - S , L2 V2 O2 , V O
      not: за да > за @word-needed(да) / за че @purpose-with(за_да) / за да ще @word-not-needed(ще)
    own-purpose.2:
      say: V правя=do+i | O йога=yoga , | L2 за_да=so-that@purpose-with(за_да) | V2 намаля=reduce+i | O2 стреса=stress+DEFINITE .
      also: L2 V2 O2 , V O / O V , L2 V2 O2
    own-purpose.3:
      say: S Нина=nina | V учи=study | M усилено=hard-adv , | L2 за_да=so-that@purpose-with(за_да) | V2 получи=get | O2 стипендия=scholarship .
      also:
        - S M V , L2 V2 O2 / L2 V2 O2 , S (V M)
        - S , L2 V2 O2 , (V M)
      not: за_да получи > за получи @word-needed(да) / заради получи @purpose-with(за_да) / за_да ще получи @word-not-needed(ще)
    own-purpose.4:
      say: V качихме=climb+PAST+we | X се=REFLEXIVE>climb | P на=on хълма=hill+DEFINITE , | L2 за_да=so-that@purpose-with(за_да) | V2 гледаме=watch+we | O2 изгрева=sunrise+DEFINITE .
      also: P X V , L2 V2 O2 / L2 V2 O2 , (V X) P
      not: гледаме > гледахме / гледали / ще гледаме @verb-form-after(за_да,PRESENT)
    own-purpose.5:
      say: V натиснете=press+IMPERATIVE | O зеления=green+DEFINITE бутон=button , | L2 за_да=so-that@purpose-with(за_да) | V2 потвърдите=confirm+you:Вие | O2 плащането=payment+DEFINITE .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V говорете=speak+IMPERATIVE | M бавно=slowly , | L2 за_да=so-that@purpose-for-other-with(за_да) | V2 [ мога=can+i да=LINKER ] преведа=translate | O2 всичко=everything .
      also: L2 V2 O2 , V M / M V , L2 V2 O2
      not: за_да мога > за мога @word-needed(да) / за_да ще мога @word-not-needed(ще) / за че мога @purpose-for-other-with(за_да)
    purpose-for-others.2:
      say: S Омар=omar | V дръпна=pull+PAST>close | O завесите=curtain+PLURAL+DEFINITE , | L2 за_да=so-that@purpose-for-other-with(за_да) | V2@verb-before-subject-after(за_да) може=can | S2 Сара=sara | V2b да=LINKER спи=sleep .
      also:
        - S V O , L2 V2 V2b S2 / L2 V2 (S2 V2b) , S V O
        - Омар дръпна завесите, за да спи Сара.
        - за да спи Сара, Омар дръпна завесите.
      not: може Сара > Сара може @verb-before-subject-after(за_да) / можа Сара @verb-form-after(за_да,PRESENT) / могат Сара @verb-agrees
    purpose-for-others.3:
      say: V ще=FUTURE държа=hold+i | O стълбата=ladder+DEFINITE , | L2 за_да=so-that@purpose-for-other-with(за_да) | V2 не=not паднете=fall+you:Вие .
      also: L2 V2 , V O
      not: не паднете > паднете не @negation-before-verb / няма паднете @negation-with(не) / не ще паднете @word-not-needed(ще)
    purpose-for-others.4:
      say: V шепнем=whisper+we , | L2 за_да=so-that@purpose-for-other-with(за_да) | X2 не=not | O2 ни=we+ACCUSATIVE | V2@verb-before-subject-after(за_да) чуят=hear | S2 децата=child+PLURAL+DEFINITE .
      also: L2 X2 O2 V2 S2 , V
      not: не ни чуят децата > децата не ни чуят @verb-before-subject-after(за_да) / ни не чуят децата @word-before-word(не,ни) / не чуят ни децата @pronoun-before-verb
    purpose-for-others.5:
      say: S [ тя=she ] | V начерта=draw:начертавам+PAST | O схема=diagram , | L2 за_да=so-that@purpose-for-other-with(за_да) | V2@verb-before-subject-after(за_да) могат=can | S2 всички=everyone | V2b да=LINKER разберат=understand .
      also:
        - S V O , L2 V2 V2b S2 / L2 V2 (S2 V2b) , S V O
        - тя начерта схема, за да разберат всички.
        - за да разберат всички, тя начерта схема.
    story.1:
      say: S Том=tom | V продава=sell | O микробуса=van+DEFINITE си=own:си>his , | L2 за_да=so-that | V2 купи=buy | O2 оборудване=equipment за=for новия=new+DEFINITE си=own:си>his ресторант=restaurant .
    story.2:
      say: T първата=first+DEFINITE вечер=evening | P в=in квартала=neighborhood+DEFINITE | V няма=exist:няма+none | O ток=electricity .
    story.3:
      say: S господин_Силва=mr-silva | V донася=bring | O свещи=candle+PLURAL , | L2 за_да=so-that | V2@verb-before-subject-after(за_да) може=can | S2 Том=tom | V2b да=LINKER готви=cook .
    story.4:
      say: S единственият=only-adj+DEFINITE светъл=bright прозорец=window на=on улицата=street+DEFINITE | T скоро=soon | V привлича=attract | O любопитна=curious тълпа=crowd .
    story.5:
      say: T на=on следващата=next+DEFINITE вечер=evening | S Том=tom | M сам=self:сам | V изгасява=turn-off | O лампите=light-lamp+PLURAL+DEFINITE .
  questions:
    - Какво продава Том? | Микробуса си. | Печката си. | Апартамента си.
    - Какво привлича хората в ресторанта? | Светлината в прозореца. | Миризмата на храната. | Ниските цени.

passing-it-on:
  title: От уста на уста
  patterns:
    reporting-statements:
      name: Предаваме чужди думи
      shape: S каза , че V …
      notes: that-clause-with(че) reported-tense-stays
      forms: изтощена съм → каза, че е изтощена
    question-inside:
      name: Въпрос вътре в изречението
      shape:
        - V къде V S
        - V дали S V
      notes: indirect-question-with(дали) word-for-this-sense(дали,ако) reported-tense-stays
      forms: безплатна ли е → дали е безплатна
  sentences:
    reporting-statements.1:
      say: S Сара=sara | V каза=say+PAST , | L2 че=that-clause | V2 е=be+she@reported-tense-stays | C2 изтощена=exhausted .
      clauses: 2=O
      not: че е изтощена > е изтощена @word-needed(че) / че изтощена @word-needed(е) / какво е изтощена @that-clause-with(че)
    reporting-statements.2:
      say: S хазяинът=landlord+DEFINITE | R ми=i+DATIVE | V каза=tell+PAST , | L2 че=that-clause | S2 наемът=rent-noun+DEFINITE | V2 включва=include@reported-tense-stays | O2 тока=electricity+DEFINITE .
      clauses: 2=O
      also: V R S , L2 S2 V2 O2
      not: ми каза , че > ме каза , че @receiver-case(DATIVE) / каза ми , че @pronoun-before-verb / ми каза , което @that-clause-with(че)
    reporting-statements.3:
      say: S Нина=nina | V казва=say , | L2 че=that-clause@that-clause-with(че) | V2 е=be+she | C2 алергична=allergic | M2 към=to:към фъстъци=peanut+PLURAL .
      clauses: 2=O
      also: S V , L2 M2 V2 C2
    reporting-statements.4:
      say: S ти=you | R ми=i+DATIVE | V каза=tell+PAST , | L2 че=that-clause | S2 сосът=sauce+DEFINITE | V2 не=not е=be@reported-tense-stays | C2 лют=spicy !
      clauses: 2=O
      also: V R , L2 S2 V2 C2 ~S
    reporting-statements.5:
      say: S авиокомпанията=airline+DEFINITE | V обяви=announce+PAST , | L2 че=that-clause | S2 полетът=flight+DEFINITE | V2 ще=FUTURE@reported-tense-stays закъснее=late:закъснявам .
      clauses: 2=O
      also: S V , L2 V2 S2
      not: ще закъснее > би закъснее / щеше закъснее @reported-tense-stays / закъснее @word-needed(ще)
    question-inside.1:
      say: V знаете=know+you:Вие ли=QUESTION | P2 къде=where@indirect-question-with(къде) | V2 е=be | S2 най-близката=near-adj+SUPERLATIVE аптека=pharmacy ?
      clauses: 2=O
      also: V S2 P2 V2 / P2 V2 S2 , V / S2 V P2 V2
      not: къде е > където е @word-for-this-sense(къде,където) / че къде е @word-not-needed(че) / къде @word-needed(е)
    question-inside.2:
      say: S Мия=mia | V попита=ask:попитвам+PAST | L2 дали=whether@indirect-question-with(дали) | S2 доставката=delivery+DEFINITE | V2 е=be | C2 безплатна=free-of-charge .
      clauses: 2=O
      also: S V (L2 V2 C2 S2 / S2 L2 V2 C2)
      not: дали > ако @word-for-this-sense(дали,ако) / или / че @indirect-question-with(дали)
    question-inside.3:
      say: V не=not помня=remember+i | M2 колко=how-much@indirect-question-with(колко) | V2 струва=cost | S2 застраховката=insurance+DEFINITE .
      clauses: 2=O
      also: (V S2) M2 V2 / M2 V2 S2 , V
    question-inside.4:
      say: S професорката=professor:професорка+DEFINITE | V обясни=explain+PAST | M2 защо=why@indirect-question-with(защо) | S2 експериментът=experiment+DEFINITE | V2 се=REFLEXIVE е=AUXILIARY провалил=fail+PARTICIPLE .
      clauses: 2=O
      also: S V M2 V2 S2
      not: защо > че защо @word-not-needed(че) / дали защо @word-not-needed(дали) / за защо @word-not-needed(за)
    question-inside.5:
      say: V бихте=CONDITIONAL+you:Вие>can ли=QUESTION проверили=check | L2 дали=whether@indirect-question-with(дали) | S2 колетът=package+DEFINITE [ ми=my:ми ] | V2 е=AUXILIARY пристигнал=arrive+PARTICIPLE ?
      clauses: 2=O
      also:
        - V (L2 V2 S2 / S2 L2 V2)
        - бихте ли проверили дали ми е пристигнал колетът?
    story.1:
      say: S Лео=leo | V казва=tell | R на=to Том=tom , | L2 че=that-clause | T2 довечера=tonight | V2 ще=FUTURE дойде=come | S2@new-subject-last известен=famous кулинарен=food:кулинарен критик=critic .
      clauses: 2=O
    story.2:
      say: S Том=tom | V не=not знае=know | C2 кой=who | V2 е=be | S2 критикът=critic+DEFINITE , | L3 затова=so | S3 всеки=every гост=guest | V3 получава=get | O3 безплатен=free-of-charge десерт=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T в=at полунощ=midnight | S Лео=leo | V се=REFLEXIVE обажда=call | L2 и=and | V2 пита=ask | L3 дали=whether | S3 вечерта=evening+DEFINITE | V3 е=AUXILIARY минала=pass+PARTICIPLE>go | M3 добре=well .
      clauses: 2=main 3=O2
    story.4:
      say: S всички=everyone | V бяха=be+PAST | C възхитени=delighted , | L2 но=but | S2 кой=which от=of:от гостите=guest+PLURAL+DEFINITE | V2 беше=be+PAST | C2 критикът=critic+DEFINITE ?
      clauses: 2=main
    story.5:
      say: X извинявай=sorry:извинявай , | V объркал=confuse-mix-up+PARTICIPLE съм=AUXILIARY+i | O датите=date+PLURAL+DEFINITE , | S2 критичката=critic:критичка+DEFINITE | V2 ще=FUTURE дойде=come | T2 утре=tomorrow .
      clauses: 2=main
  questions:
    - Какво дава Том на всеки гост? | Десерт. | Кафе. | Отстъпка.
    - Защо се извинява Лео? | Объркал е деня. | Забравил е да плати. | Събудил е Том.

at-work:
  title: На работа
  patterns:
    asking-someone-to:
      name: Молим или караме някого да направи нещо
      shape:
        - S помоли O да V
        - S каза на R да не V
      notes: ask-someone-with(да) verb-form-after(да,PRESENT) word-before-word(да,не)
    how-long-since:
      name: От колко време и откога
      shape:
        - S V от T
        - S V , откакто S V
      notes: since-with(от) since-with(откакто) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: S госпожа_Новак=ms-novak | V помоли=ask-request:помолвам+PAST | O Мия=mia | V2 да=LINKER@ask-someone-with(да) подготви=prepare:подготвям | O2 презентация=presentation .
      clauses: 2=Ob
      not: да подготви > подготви @word-needed(да) / че подготви / за подготви @ask-someone-with(да)
    asking-someone-to.2:
      say: S шефката=boss:шефка+DEFINITE | R ми=i+DATIVE | V каза=tell-instruct+PAST | V2 да=LINKER@ask-someone-with(да) обновя=update+i | O2 сайта=website+DEFINITE .
      clauses: 2=O
      also: V R S V2 O2
      not: да обновя > да обнових / да ще обновя @verb-form-after(да,PRESENT) / обновя @word-needed(да)
    asking-someone-to.3:
      say: V искате=want+you:Вие ли=QUESTION | S2 [ аз=i ] | V2 да=LINKER@ask-someone-with(да) присъствам=attend | P2 на=at:на съвещанието=meeting+DEFINITE ?
      clauses: 2=O
      also: V P2 V2 S2 / V V2 S2 P2
    asking-someone-to.4:
      say: S Омар=omar | V каза=tell-instruct+PAST | R на=to учениците=student:ученик+PLURAL+DEFINITE [ си=own:си>his ] | L2 да=LINKER@ask-someone-with(да) | X2 не=not | O2 го=he+ACCUSATIVE | V2@verb-after-clitics прекъсват=interrupt .
      clauses: 2=O
      also: R S V L2 X2 O2 V2
      not: да не го прекъсват > да го не прекъсват @word-before-word(не,го) / да не прекъсват го @pronoun-before-verb / да не го прекъсвайте @verb-form-after(да,PRESENT)
    asking-someone-to.5:
      say: X [ ако_обичате=please:ако_обичате ] , | V помолете=ask-request:помолвам+IMPERATIVE | O ги=they+ACCUSATIVE | V2 да=LINKER@ask-someone-with(да) доставят=deliver | O2 стоката=goods+DEFINITE | T2 в=on:в понеделник=monday .
      clauses: 2=Ob
      also: (X , V O / V O , X ,) (V2 O2 T2 / T2 V2 O2 / V2 T2 O2) / V O (V2-O2 T2) , X
    how-long-since.1:
      say: S Сара=sara | V работи=work@present-for-continuing | P в=at тази=this клиника=clinic | T от=since>for-duration@since-with(от) шест=six години=year+PLURAL .
      also:
        - (S T) V P / S V T P / P S V T
        - T V S P
      not: от шест години > откакто шест години @word-for-this-sense(от,откакто) / из шест години @since-with(от) / от шест година @plural-form
    how-long-since.2:
      say: T от=since@since-with(от) колко_време=how-long | V сте=be+you:Вие@present-for-continuing | C журналист=journalist ?
      also: C T V
      not: от колко_време сте > откакто колко_време сте @word-for-this-sense(от,откакто) / от колко_време имате били @present-for-continuing / от колко_време @word-needed(сте)
    how-long-since.3:
      say: V чакаме=wait+we@present-for-continuing | O решението=decision+DEFINITE Ви=your:Ви+POLITE | T от=since@since-with(от) вторник=tuesday .
      also: (T V) O / O V T
      not: чакаме > сме чакаме @word-not-needed(сме) / сме били чакащи / имаме чакали @present-for-continuing
    how-long-since.4:
      say: S той=he | V е=be | C безработен=unemployed , | L2 откакто=since:откакто@since-with(откакто) | S2 фабриката=factory+DEFINITE | V2 затвори=close+PAST .
      also:
        - S V C , L2 V2 S2 / L2 (S2 V2) , S V C
        - C V , L2 (S2 V2) / L2 (S2 V2) , (V C) ~S
        - S , L2 (S2 V2) , V C
      not: откакто > от @word-for-this-sense(откакто,от) / откога @word-for-this-sense(откакто,откога) / от че @since-with(откакто)
    how-long-since.5:
      say: V анализирам=analyze+i@present-for-continuing | O тези=this резултати=result+PLURAL | T от=since>for-duration@since-with(от) три=three часа=hour .
      also: (T V) O / O V T
    story.1:
      say: S госпожа_Новак=ms-novak | V моли=ask-request | O Мия=mia | V2 да=LINKER създаде=create>design-verb | O2 лого=logo за=for една=one+INDEFINITE пекарна=bakery .
      clauses: 2=Ob
    story.2:
      say: V рисувам=draw+i | T от=since понеделник=monday | L2 и=and | S2 всичките=all+DEFINITE>every ми=my:ми идеи=idea+PLURAL | V2 са=be | C2 безполезни=useless !
      clauses: 2=main
    story.3:
      say: S госпожа_Новак=ms-novak | V отхвърля=reject | O десет=ten рисунки=drawing+PLURAL , | L2 но=but | V2 се=REFLEXIVE втренчва=stare | O2 в=at един=one+INDEFINITE обикновен=plain кафяв=brown кръг=circle .
      clauses: 2=main
    story.4:
      say: V искам=want+i | V2 да=LINKER изпратите=send+you:Вие | O2 тази=this великолепна=magnificent бисквита=cookie | R2 на=to пекаря=baker+DEFINITE .
      clauses: 2=O
    story.5:
      say: S Мия=mia | V кима=nod | L2 и=and | M2 тайно=secretly | V2 благодари=thank | R2 на=to чашата=cup+DEFINITE с=with кафе=coffee , | S3 която=RELATIVE | V3 е=AUXILIARY оставила=leave-behind+PARTICIPLE | O3 следата=mark+DEFINITE .
      clauses: 2=main 3=in-R2
  questions:
    - На кого му трябва лого? | На един пекар. | На един лекар. | На един фризьор.
    - От какво е кафявият кръг? | От чаша с кафе. | От счупена химикалка. | От шоколадова бисквита.

then-and-now:
  title: Някога и сега
  patterns:
    past-habits:
      name: Навици от миналото
      shape: преди S V+ше O
      notes: form-needed(IMPERFECT) imperfective-for-ongoing past-habit-with(свирех)
      forms:
        - свиря → свирех, свиреше
        - плувам → плувах, плуваше
    start-stop-become:
      name: Започвам, спирам, ставам
      shape:
        - S започвам да V
        - S спирам да V
        - S ставам C
      notes: start-stop-with(започвам) verb-form-after(започвам_да,IMPERFECTIVE) become-with(ставам)
  sentences:
    past-habits.1:
      say: T [ преди=formerly:преди ] | V свирех=play-music+IMPERFECT+i@past-habit-with(свирех) | O на=on флейта=flute | Tb всеки=every ден=day .
      also:
        - T (Tb V) O
        - V O Tb T / (Tb V) O T
      not: свирех > свиря @tense-matches-time / изсвирех @imperfective-for-ongoing / бях свиря @form-needed(IMPERFECT)
    past-habits.2:
      say: T [ някога=formerly ] | S господин_Силва=mr-silva | V проектираше=design-verb+IMPERFECT@past-habit-with(проектираше) | O двигатели=engine+PLURAL за=for кораби=ship+PLURAL .
      also: S (T V O / V T O / V O T)
    past-habits.3:
      say: T [ преди=formerly:преди ] | V плувахме=swim+IMPERFECT+we@past-habit-with(плувахме) | P близо_до=near водопада=waterfall+DEFINITE .
      also: V (P T) / P T V
      not: плувахме > плуваме @tense-matches-time / бяхме плуваме @form-needed(IMPERFECT) / сме плувахме @word-not-needed(сме)
    past-habits.4:
      say: V събирахте=collect+IMPERFECT+you:Вие@past-habit-with(събирахте) ли=QUESTION | O картички=postcard+PLURAL | T [ преди=formerly:преди ] ?
      also:
        - (T V) O / O V T
        - V T O
    past-habits.5:
      say: T [ преди=formerly:преди ] | S родителите=parent+PLURAL+DEFINITE ми=my:ми | V не=not заключваха=lock+IMPERFECT@past-habit-with(заключваха) | O вратата=door+DEFINITE .
      also: S (T V O / V O T / V T O)
      not: заключваха > заключеха @imperfective-for-ongoing / заключваше @verb-agrees / заключат @form-needed(IMPERFECT)
    start-stop-become.1:
      say: S Мия=mia | V започна=start+PAST@start-stop-with(започвам) | Vb да=LINKER ходи=go:ходя+IMPERFECTIVE | P на=to фитнес=gym .
      also: P V Vb S
      not: да ходи > да отиде @verb-form-after(започна_да,IMPERFECTIVE) / ходи @word-needed(да) / да ходеше @verb-form-after(да,PRESENT)
    start-stop-become.2:
      say: S дъщеря=daughter ви=your:ви | V спря=stop-doing+PAST@start-stop-with(спирам) ли=QUESTION | Vb да=LINKER кашля=cough | T нощем=night:нощем+at ?
      also:
        - V S (Vb T) / V Vb (S T) / S (V T) Vb / T S V Vb
        - T V S Vb
    start-stop-become.3:
      say: T след=after дипломирането=graduation+DEFINITE | S Нина=nina | V иска=want | Vb да=LINKER стане=become@become-with(ставам) | C изследователка=researcher:изследователка .
      also:
        - S (V Vb C T / V T Vb C / T V Vb C)
        - S V Vb T C
      not: да стане > да се стане @word-not-needed(се) / стане @word-needed(да) / да стане в @word-not-needed(в)
    start-stop-become.4:
      say: V спрях=stop-doing+PAST+i@start-stop-with(спирам) | Vb да=LINKER се=REFLEXIVE бръсна=shave , | L2 защото=because | V2 исках=want+IMPERFECT+i | O2 брада=beard .
      also: L2 V2 O2 , V Vb
      not: да се бръсна > да се обръсна @verb-form-after(спрях_да,IMPERFECTIVE) / да бръсна се @pronoun-before-verb / да се бръснех @verb-form-after(да,PRESENT)
    start-stop-become.5:
      say: S климатът=climate+DEFINITE | P@place-after-subject в=in този=this регион=region | V става=become@become-with(ставам) | C [ все=PARTICLE ] по-сух=dry+COMPARATIVE .
      also: P S V C / S V C P
    story.1:
      say: T някога=formerly | S господин_Силва=mr-silva | V танцуваше=dance+IMPERFECT | M със=with съпругата=wife+DEFINITE си=own:си>his | P край=next-to:край фонтана=fountain+DEFINITE .
    story.2:
      say: L2 след=after като=LINKER | S2 тя=she | V2 почина=die:почина+PAST , | S той=he | V спря=stop-doing+PAST | Vb да=LINKER ходи=go:ходя | P там=there | L3 и=and | V3 се=REFLEXIVE почувства=feel:почувствам_се+PAST>become | C3 самотен=lonely .
      clauses: 3=main
    story.3:
      say: T една=one неделя=sunday | S Омар=omar | O го=he+ACCUSATIVE | V завежда=take-somewhere:завеждам | P там=there | L2 и=and | V2 започва=start | V2b да=LINKER свири=play-music | O2 любимата=favorite+DEFINITE ѝ=her:ѝ песен=song .
      clauses: 2=main
    story.4:
      say: S малката=small+DEFINITE дъщеря=daughter на=of Омар=omar | V хваща=grab:хващам | O господин_Силва=mr-silva за=by:за ръцете=hand+PLURAL+DEFINITE | L2 и=and | S2 двамата=two:двама+DEFINITE>they | V2 танцуват=dance .
      clauses: 2=main
    story.5:
      say: S и=also:и съпругата=wife+DEFINITE ми=my:ми | O ме=i+ACCUSATIVE>foot | V настъпваше=step-verb+IMPERFECT !
  questions:
    - Къде танцуваха някога господин Силва и съпругата му? | Край фонтана. | На моста. | В градината си.
    - Кой танцува с господин Силва сега? | Дъщерята на Омар. | Съпругата на Омар. | Майката на Омар.

the-news:
  title: Новини
  patterns:
    what-was-done:
      name: Какво е направено с нещо
      shape:
        - S беше V+н от …
        - S ще бъде V+н
      notes: passive-with(беше_повреден) verb-agrees-gender agent-with(от)
      forms:
        - повредя → повреден, повредена, повредени
        - открия → открит, открита, открити
    people-in-general:
      name: Какво правят хората изобщо
      shape:
        - хората V O
        - човек V O
        - P се V
      notes: people-in-general-with(се) people-in-general-with(човек) definite-for-general
  sentences:
    what-was-done.1:
      say: S старият=old+DEFINITE мост=bridge | V беше=AUXILIARY+PAST повреден=damage-verb+PASSIVE@passive-with(беше_повреден) | E@doer-after-verb от=by@agent-with(от) бурята=storm+DEFINITE .
      also: E (V S)
      not: повреден от > повредил от @form-needed(PASSIVE) / повредена от @verb-agrees-gender / повреден на @agent-with(от)
    what-was-done.2:
      say: T вчера=yesterday | P на=at:на границата=border+DEFINITE | V@verb-before-new-subject бяха=AUXILIARY+PAST арестувани=arrest+PASSIVE@passive-with(бяха_арестувани) | S@new-subject-last двама=two:двама@form-of-word(два,двама) мъже=man+PLURAL .
      also:
        - S V (P T) / (T S) V P / T V (S P) / (P T) (V S) / P V S T
        - (T P S) V / P S V T
    what-was-done.3:
      say: S библиотеката=library+DEFINITE | V ще=FUTURE бъде=AUXILIARY възстановена=rebuild+PASSIVE@passive-with(ще_бъде_възстановена) | T догодина=next+year:догодина .
      also: T (S V) / S T V
      not: бъде възстановена > бъде възстановен @verb-agrees-gender / възстановена @word-needed(бъде) / бъде възстанови @form-needed(PASSIVE)
    what-was-done.4:
      say: P в=in [ една=one+INDEFINITE ] пещера=cave | V@verb-before-new-subject е=AUXILIARY открит=discover+PASSIVE@passive-with(е_открит) | S@new-subject-last рядък=rare паяк=spider .
      also:
        - S V P
        - открит е рядък паяк в една пещера.
        - открит е в една пещера рядък паяк.
    what-was-done.5:
      say: V не=not бяхме=AUXILIARY+PAST+we предупредени=warn+PASSIVE@passive-with(бяхме_предупредени) | O за=about рисковете=risk+PLURAL+DEFINITE .
      also: O V
      not: предупредени > предупреден / предупредена @word-agrees-with(предупредени,бяхме) / предупредихме @form-needed(PASSIVE)
    people-in-general.1:
      say: P в=in Индия=india | V се=IMPERSONAL>people@people-in-general-with(се) готви=cook | M с=with много=many различни=different подправки=spice+PLURAL .
      also:
        - M V P
        - готви се с много различни подправки в Индия.
      not: се готви > готви се @pronoun-before-verb / е готви / се готвя @people-in-general-with(се_готви)
    people-in-general.2:
      say: S хората=people+DEFINITE@definite-for-general | V разхищават=waste | O огромно=huge количество=amount храна=food .
      also: O V S
      not: хората разхищават > хората разхищава / хората разхищаваш @verb-agrees / хората са разхищават @word-not-needed(са)
    people-in-general.3:
      say: S човек=one-general@people-in-general-with(човек) | V не=not бива=should:бива | Vb да=LINKER вярва=believe | O на=to всяко=every заглавие=headline .
      also:
        - V S Vb O / S V O Vb
        - O S V Vb / V Vb S O
      not: да вярва > да вярват @verb-agrees / вярва @word-needed(да) / да е вярва @word-not-needed(е)
    people-in-general.4:
      say: M как=how | T обикновено=normally | V@verb-before-subject-after(как) се=IMPERSONAL>people@people-in-general-with(се) празнува=celebrate | S сватба=wedding | P тук=here ?
      also: M (T V) (S P) / M V S P T / M V S T P / P M (T V) S / P M V S T / T M V (S P) / (P T) M V S / M (P T) V S
    people-in-general.5:
      say: P в=in крайбрежните=coastal+DEFINITE села=village+PLURAL | T по_принцип=generally | V@verb-before-new-subject се=IMPERSONAL>people@people-in-general-with(се) яде=eat | S@new-subject-last повече=more риба=fish .
      also:
        - T (P V S / V S P) / P V (T S)
        - P V S T
      not: се яде > се ядат @verb-agrees / яде се @pronoun-before-verb / е яде @people-in-general-with(се)
    story.1:
      say: S хората=people+DEFINITE | T рядко=rarely | V четат=read | O сериозните=serious+DEFINITE статии=article+PLURAL на=of Лео=leo за=about икономиката=economy+DEFINITE .
    story.2:
      say: T един_ден=one-day | S той=he | V се=REFLEXIVE качва=climb | P на=on дърво=tree , | L2 за_да=so-that | V2 спаси=rescue | O2 папагал=parrot , | L3 и=and | V3 не=not може=can да=LINKER слезе=descend .
      clauses: 3=main
    story.3:
      say: S папагалът=parrot+DEFINITE | V отлита=fly:отлитам | P у_дома=home:у_дома , | L2 а=but:а | S2 Лео=leo | V2 е=AUXILIARY спасен=rescue+PASSIVE | E2@doer-after-verb от=by пожарникари=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T на=on следващата=next+DEFINITE сутрин=morning | S снимката=photo+DEFINITE му=his:му | V е=AUXILIARY отпечатана=print+PASSIVE | P във=in всеки=every вестник=newspaper .
    story.5:
      say: T след=after десет=ten години=year+PLURAL | Tb най-накрая=finally | V съм=be+i | C знаменитост=celebrity !
  questions:
    - За какво са статиите на Лео? | За икономиката. | За диви животни. | За известни хора.
    - Какво става с папагала? | Отлита у дома. | Пожарникарите го хващат. | Остава на дървото.

guessing:
  title: Догадки
  patterns:
    what-may-be:
      name: Какво може да е вярно
      shape:
        - S може да V
        - може да не V
      notes: possibility-with(може_да) word-never-changes(може) word-before-word(да,не)
    must-or-seems:
      name: Какво трябва да е вярно или изглежда вярно
      shape:
        - S сигурно V
        - S трябва да е C
        - S изглежда C
      notes: deduction-with(сигурно) deduction-with(трябва_да) seeming-with(изглежда)
  sentences:
    what-may-be.1:
      say: S ключовете=key+PLURAL+DEFINITE | V може=may@possibility-with(може_да) | Vb да=LINKER са=be | P в=in раницата=backpack+DEFINITE ти=your:ти .
      also:
        - V (S Vb P / Vb P S)
        - ключовете може да са ти в раницата.
        - може ключовете да са ти в раницата.
        - може да са ти в раницата ключовете.
      not: да са > да @word-needed(са) / да е @verb-agrees / че са @verb-linker(да)
    what-may-be.2:
      say: V може=may@possibility-with(може_да) | Vb да=LINKER имате=have+you:Вие | O лека=mild инфекция=infection .
      not: да имате > че имате @verb-linker(да) / да ще имате @word-not-needed(ще) / да имали @verb-form-after(да,PRESENT)
    what-may-be.3:
      say: T довечера=tonight | V може=may@possibility-with(може_да) | Vb да=LINKER има=exist | O снежна_буря=snowstorm .
      also:
        - V (T Vb O / Vb O T) / O V Vb T
        - V Vb T O
    what-may-be.4:
      say: V не=not яжте=eat+IMPERATIVE | O тези=this>that гъби=mushroom+PLURAL , | L2 защото=because | V2 може=may@possibility-with(може_да) да=LINKER са=be+they | C2 отровни=poisonous .
      also:
        - O V , L2 V2 C2
        - V O , V2 C2 ~L2
    what-may-be.5:
      say: V може=may@possibility-with(може_да) | Vb да=LINKER не=not@word-before-word(да,не) стигнем=reach+we | P [ до=to:до ] пристанището=harbor+DEFINITE | T преди=before залез=sunset .
      also: (T V) Vb P / V Vb T P / P V Vb T
      not: да не стигнем > да стигнем не @negation-before-verb / да няма стигнем @negation-with(не) / не стигнем @word-needed(да)
    must-or-seems.1:
      say: X сигурно=must-deduction:сигурно@deduction-with(сигурно) | M много=very | V се=REFLEXIVE гордеете=proud:гордея_се+you:Вие | O с=with дъщеря=daughter си=own:си>your .
      also:
        - X V (M O) / M X V O / M V X O
        - M V O X / O X M V
      not: сигурно > сигурна / сигурен / сигурни @word-never-changes(сигурно)
    must-or-seems.2:
      say: S госпожа_Новак=ms-novak | V изглежда=seem@seeming-with(изглежда) | C доволна=satisfied | M от=from>with напредъка=progress+DEFINITE ми=my:ми .
      also: M S V C
      not: изглежда доволна > изглежда доволен @adjective-agrees / се изглежда доволна @word-not-needed(се) / изглежда да доволна @word-not-needed(да)
    must-or-seems.3:
      say: P в=in тези=this изчисления=calculation+PLURAL | V трябва=must>must-deduction@deduction-with(трябва_да) | Vb да=LINKER има=exist | O грешка=mistake .
      also: V (Vb O P / P Vb O)
      not: трябва да има > трябва има @word-needed(да) / трябват да има @word-never-changes(трябва) / трябва че има @verb-linker(да)
    must-or-seems.4:
      say: S цените=price+PLURAL+DEFINITE | P@place-after-subject в=at този=this хотел=hotel | V изглеждат=seem@seeming-with(изглеждат) | C разумни=reasonable .
      also: P S V C / C V S P / S V C P
    must-or-seems.5:
      say: S тази=this гривна=bracelet | V е=be | C много=very евтина=cheap , | L2 така_че=so:така_че | X2 сигурно=must-deduction:сигурно@deduction-with(сигурно) | V2 е=be | C2 фалшива=fake .
      clauses: 2=main
      also:
        - (S V C / C V S) , L2 (X2 V2 C2 / V2 X2 C2)
        - S V C , X2 V2 C2 ~L2
    story.1:
      say: S Сара=sara | V се=REFLEXIVE прибира=come:прибирам_се | P вкъщи=home:вкъщи | L2 и=and | V2 намира=find | P2 на=on масата=table+DEFINITE | O2 странен=strange черен=black предмет=object .
      clauses: 2=main
    story.2:
      say: V мисли=think+she си=REFLEXIVE , | L2 че=that-clause | V2 може=may да=LINKER е=be | C2 камък=rock | M2 за=for урока=lesson+DEFINITE на=of Омар=omar за=about вулканите=volcano+PLURAL+DEFINITE .
      clauses: 2=O
    story.3:
      say: S това=this:това | V трябва=must>must-deduction да=LINKER е=be | C на=of>old милион=million години=year+PLURAL !
    story.4:
      say: S Омар=omar | V изглежда=seem | C смутен=embarrassed | L2 и=and | M2 тихо=quietly | V2 слага=put | O2 свещичка=candle:свещичка | P2 върху=on:върху него=it:той .
      clauses: 2=main
    story.5:
      say: S Сара=sara | O го=he+ACCUSATIVE | V целува=kiss | L2 и=and | M2 храбро=bravely | V2 изяжда=eat:изяждам | O2 парче=piece от=of:от тортата=cake+DEFINITE за=for рождения=birthday+DEFINITE си=own:си>her ден=day>birthday .
      clauses: 2=main
  questions:
    - Какъв е този предмет според Сара? | Камък. | Шапка. | Играчка.
    - Какво всъщност е предметът? | Торта. | Лампа. | Хляб.

obstacles:
  title: Пречки
  patterns:
    too-or-enough:
      name: Твърде много или достатъчно
      shape:
        - S е твърде C за …
        - S е достатъчно C , за да V
      notes: too-much-with(твърде) enough-with(достатъчно) word-never-changes(достатъчно)
    against-expectation:
      name: Нещо е вярно въпреки всичко
      shape:
        - въпреки че S V , S V
        - S V , макар че S V
      notes: although-with(въпреки_че) although-with(макар_че)
  sentences:
    too-or-enough.1:
      say: S тази=this улица=street | V е=be | C твърде=too@too-much-with(твърде) тясна=narrow | M за=for автобус=bus .
      also: M S V C / C V S M
      not: твърде тясна > тясна твърде @word-before-word(твърде,тясна) / твърде тесен / твърде тясно @adjective-agrees
    too-or-enough.2:
      say: S ножът=knife+DEFINITE | V не=not е=be | C достатъчно=enough@enough-with(достатъчно) остър=sharp , | L2 за_да=so-that | V2 нареже=cut:нарязвам | O2 ананаса=pineapple+DEFINITE .
      also:
        - V C S , L2 V2 O2
        - ножът не е остър достатъчно, за да нареже ананаса.
      not: достатъчно остър > достатъчен остър @word-never-changes(достатъчно) / достатъчно остро @adjective-agrees / достатъчно от остър @word-not-needed(от)
    too-or-enough.3:
      say: V нямам=have:нямам+not+i | O достатъчно=enough@enough-with(достатъчно) търпение=patience , | L2 за_да=so-that | V2 играя=play+i | O2 шах=chess .
      also: L2 V2 O2 , V O
    too-or-enough.4:
      say: P в=in океана=ocean+DEFINITE | V има=exist | O твърде=too@too-much-with(твърде_много) много=much пластмаса=plastic .
      also:
        - (V O) P
        - V P O
      not: твърде много > твърде @word-needed(много) / много твърде @word-before-word(твърде,много) / твърде много на @word-not-needed(на)
    too-or-enough.5:
      say: S синът=son+DEFINITE Ви=your:Ви+POLITE | C@focus-before-verb достатъчно=enough@enough-with(достатъчно) голям=big>old ли=QUESTION | V@verb-after-focus е=be , | L2 за_да=so-that | V2 пътува=travel | M2 сам=alone ?
      also:
        - C V S , L2 V2 M2
        - достатъчно ли е голям синът Ви, за да пътува сам?
        - синът Ви достатъчно ли е голям, за да пътува сам?
    against-expectation.1:
      say: L2 въпреки=despite>although@although-with(въпреки_че) че=that-clause | S2 пътеката=path+DEFINITE | V2 беше=be+PAST | C2 стръмна=steep , | V стигнахме=reach+PAST+we | P [ до=to:до ] върха=top+DEFINITE .
      also: V P , L2 S2 V2 C2 / L2 V2 C2 S2 , V P
      not: въпреки че > въпреки @word-needed(че) / въпреки да / въпреки като @fixed-pair(въпреки,че)
    against-expectation.2:
      say: L2 макар_че=although:макар_че@although-with(макар_че) | V2 е=be+she | C2 талантлива=talented , | S [ тя=she ] | V няма=have:нямам+not | O много=much самочувствие=confidence .
      also: S V O , L2 V2 C2 / L2 S V2 C2 , V O / S , L2 V2 C2 , V O
      not: макар_че е > въпреки е @word-needed(че) / въпреки ако е @although-with(макар_че) / макар_че да е @word-not-needed(да)
    against-expectation.3:
      say: V обичам=love+i | O професията=profession+DEFINITE си=own:си>my , | L2 въпреки_че=although@although-with(въпреки_че) | T2 често=often | V2 е=be | C2 стресираща=stressful .
      also:
        - L2 (T2 V2) C2 , V O / V O , L2 V2 T2 C2
        - обичам си професията, въпреки че често е стресираща.
        - въпреки че често е стресираща, обичам си професията.
        - въпреки че често е стресираща, си обичам професията.
        - обичам си професията, въпреки че е често стресираща.
    against-expectation.4:
      say: L2 въпреки_че=although@although-with(въпреки_че) | T2 често=often | V2 се=REFLEXIVE карат=argue+they , | S те=they | V се=RECIPROCAL>each-other уважават=respect-verb .
      also:
        - L2 V2 T2 , S V / L2 S (T2 V2) , V / S V , L2 (T2 V2)
        - L2 (T2 V2) , V ~S
        - въпреки че често се карат, уважават се.
        - уважават се, въпреки че често се карат.
    against-expectation.5:
      say: S той=he | O ме=i+ACCUSATIVE | V разпозна=recognize+PAST , | L2 въпреки=despite>although@although-with(въпреки_че) че=that-clause | V2 носех=wear+IMPERFECT+i | O2 каска=helmet .
      also:
        - L2 V2 O2 , S O V
        - V O , L2 V2 O2 / L2 V2 O2 , (O V) ~S
      not: въпреки че > въпреки @word-needed(че) / въпреки да / въпреки ако @fixed-pair(въпреки,че)
    story.1:
      say: S ресторантът=restaurant+DEFINITE на=of Том=tom | V е=be | C твърде=too малък=small | M за=for рождения_ден=birthday+DEFINITE на=of Нина=nina .
    story.2:
      say: L2 въпреки_че=although | V2 има=have+he | O2 достатъчно=enough храна=food | R2 за=for всички=everyone , | S той=he | V има=have | O само=only дванайсет=twelve стола=chair .
    story.3:
      say: L2 макар_че=although:макар_че | V2 мрази=hate | O2 силната=loud:силен+DEFINITE музика=music , | S господин_Силва=mr-silva | M щедро=generously | V предлага=offer | O градината=garden+DEFINITE си=own:си>his .
    story.4:
      say: T в=at полунощ=midnight | S студентите=student+PLURAL+DEFINITE | V са=be | C твърде=too уморени=tired , | L2 за_да=so-that | V2 танцуват=dance , | L3 и=and | S3 музиката=music+DEFINITE | V3 спира=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone само=only още=more:още една=one песен=song , | X моля=please , | L2 и=and | M2@fragment-alone малко=a-little по-силно=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Какво не достига на Том? | Столове. | Храна. | Чинии.
    - Кой иска още музика в полунощ? | Господин Силва. | Нина. | Студентите.
