people-and-things:
  title: Људи и ствари
  patterns:
    one-who-does:
      name: Опис по ономе што неко или нешто ради
      shape:
        - S V O који V O
        - S која V P V C
      notes: relative-with(који) relative-word-form relative-after-noun
      forms:
        - човек који, жена која, штене које
        - људи који, жене које
    thing-acted-on:
      name: Опис по ономе што се с нечим ради
      shape:
        - S коју је S V V C
        - V O који сте V
      notes: relative-word-form object-case(ACCUSATIVE) clitic-second
      forms:
        - пита коју, документ који
        - човек кога, сувенири које
  sentences:
    one-who-does.1:
      say: V познајем=know-person+i | O механичара=mechanic | S2 који=RELATIVE@relative-word-form | V2 поправља=repair:поправљати | O2 старе=old моторе=motorcycle .
      clauses: 2=in-O
      also: V O S2 O2 V2
      not: који > која / кога @relative-word-form / ко @relative-with(који)
    one-who-does.2:
      say: S жена=woman | S2 која=RELATIVE+FEMININE@relative-word-form | V2 живи=live | P2 на_спрату=upstairs | V је=be | C архитекта=architect .
      clauses: 2=in-S
      also: S S2 (V2 P2) (C V) / C V S S2 (V2 P2)
      not: која > који / коју / које @relative-word-form
    one-who-does.3:
      say: X да=QUESTION | Xb ли=QUESTION | V је=be | S ово=this | C трајект=ferry | S2 који=RELATIVE@relative-with(који) | V2 иде=go | P2 на=to:на острво=island ?
      clauses: 2=in-C
      also: (X Xb V S / V Xb S / S V) C S2 (V2 P2) ~X ~Xb
    one-who-does.4:
      say: V@verb-before-new-subject требају=need | E нам=we+DATIVE | S волонтери=volunteer | S2 који=RELATIVE+PLURAL@relative-word-form | M2 течно=fluently | V2 говоре=speak | O2 два=two језика=language .
      clauses: 2=in-S
      also: V E S S2 (M2 V2 O2) / S S2 (M2 V2 O2) V E
    one-who-does.5:
      say: S [ моје=my ] комшије=neighbor | V имају=have | O штене=puppy | S2 које=RELATIVE+NEUTER@relative-word-form | V2 лаје=bark | T2 целу=whole>all ноћ=night .
      clauses: 2=in-O
      also: (S V) O S2 (T2 V2)
      not: које > који / која @relative-word-form / шта @relative-with(које)
    thing-acted-on.1:
      say: S пита=pie | O2 коју=RELATIVE+ACCUSATIVE@relative-word-form | V2b је=AUXILIARY | S2 Том=tom | V2 испекао=bake | M@detail-before-description [ веома=very ] | V је=be | C укусна=delicious .
      clauses: 2=in-S
      also: S O2 V2b (S2 V2) ((M V) C / C V) / C V S O2 V2b (S2 V2)
      not: коју > која / који / којој @relative-word-form
    thing-acted-on.2:
      say: V не=not могу=can+i | Vb да=LINKER отворим=open | O документ=document | O2 који=RELATIVE+ACCUSATIVE@relative-with(који) | V2b сте=AUXILIARY+you:ви | V2 послали=send .
      clauses: 2=in-O
      also: O O2 V2b V2 V Vb
      not: који сте послали > који послали сте @clitic-second / сте послали @word-needed(који) / коју сте послали @relative-word-form
    thing-acted-on.3:
      say: S Сара=sara | V носи=wear | O огрлицу=necklace | O2 коју=RELATIVE+ACCUSATIVE@relative-word-form | R2 јој=she+DATIVE | V2b је=AUXILIARY | S2 Омар=omar | V2 поклонио=give:поклонити .
      clauses: 2=in-O
      also: (S V) O O2 R2 V2b (V2 S2) / O O2 R2 V2b (V2 S2) (S V)
      not: коју јој је > која јој је @relative-word-form / коју је јој @clitic-cluster / јој је @word-needed(коју)
    thing-acted-on.4:
      say: S рачуновођа=accountant | O2 кога=RELATIVE+ACCUSATIVE@animate-object | V2b смо=AUXILIARY+we | V2 запослиле=hire | M@detail-before-description веома=very | V је=be | C поуздан=reliable .
      clauses: 2=in-S
      also: S O2 V2b V2 V M C / M V C S O2 V2b V2
    thing-acted-on.5:
      say: P где=where | V су=be | S сувенири=souvenir | O2 које=RELATIVE+ACCUSATIVE@relative-word-form | V2b си=AUXILIARY+you | V2 купио=buy ?
      clauses: 2=in-S
      not: које > који / коју / којима @relative-word-form
    story.1:
      say: S Мија=mia | V не=not може=can | Vb да=LINKER нађе=find | O рукавице=glove | O2 које=RELATIVE | V2b је=AUXILIARY+she | V2 исплела=knit | T2 прошле=last-previous зиме=winter .
      clauses: 2=in-O
    story.2:
      say: V пита=ask+she | O господина_Силву=mr-silva , комшију=neighbor | S2 који=RELATIVE | O2 све=everything | V2 примећује=notice:примећивати .
      clauses: 2=in-O
    story.3:
      say: V познајем=know-person+i | O једну=one крадљивицу=thief:крадљивица | S2 која=RELATIVE | V2 краде=steal | O2 мекане=soft , топле=warm ствари=thing .
      clauses: 2=in-O
    story.4:
      say: P у=in његовом=his подруму=basement | S три=three мајушна=tiny мачета=kitten | V спавају=sleep | Pb на=on рукавицама=glove .
    story.5:
      say: S Мија=mia | V опрашта=forgive:опраштати | R њиховој=their мајци=mother | L2 и=and | V2 доноси=bring:доносити | R2 јој=she+DATIVE | O2 још_и=also:још_и шал=scarf .
      clauses: 2=main
  questions:
    - Где су рукавице? | У подруму. | У башти. | Испод кревета.
    - Шта Мија доноси мами мачки? | Шал. | Мало млека. | Јастук.

arrangements:
  title: Договори
  patterns:
    real-condition:
      name: Шта ће бити под неким условом
      shape:
        - ако S V , S ће V
        - V O ако S V
      notes: condition-with(ако) present-for-future clitic-second
      forms:
        - ако добије, ако се пријавите
        - пада → ако буде падала
    exception-or-requirement:
      name: Једини изузетак или услов
      shape:
        - S V , осим ако S V
        - S V док год S V
      notes: unless-with(осим_ако) as-long-as-with(док_год)
  sentences:
    real-condition.1:
      say: L2 ако=if@condition-with(ако) | T2 сутра=tomorrow | V2 буде=FUTURE падала=rain-verb | S2 киша=rain-verb+PART , | V отказаћемо=cancel+FUTURE+we | O пикник=picnic .
      also: L2 (T2 V2 S2) , V O / V O L2 (T2 V2 S2)
      not: буде падала > буде падати @verb-form-after(буде,PARTICIPLE) / буде падао @verb-agrees-gender / падала @word-needed(буде)
    real-condition.2:
      say: L2 ако=if@condition-with(ако) | X2 се=REFLEXIVE | V2 пријавите=register+you:ви@present-for-future | T2 данас=today , | V добићете=get+FUTURE+you:ви | O попуст=discount .
      also: L2 X2 T2 V2 , V O / V O L2 X2 (V2 T2)
      not: ако се пријавите > ако пријавите се / се ако пријавите @clitic-second / ако се пријавити @verb-form-after(ако,PRESENT)
    real-condition.3:
      say: T одмах=immediately | O ме=i+ACCUSATIVE | V позовите=call:позвати+IMPERATIVE | L2 ако=if@condition-with(ако) | X2 се=REFLEXIVE | S2 бол=pain | V2 погорша=become:погоршати_се+bad .
      also: (T O V / V O T) L2 X2 (S2 V2) / L2 X2 (S2 V2) , (T O V / V O T)
    real-condition.4:
      say: L2 ако=if@condition-with(ако) | S2 Лео=leo | V2 добије=get@present-for-future | O2 визу=visa , | V@verb-first-no-subject одлетеће=fly:одлетети+FUTURE+he | P у=to:у Индију=india .
      also: V P L2 S2 V2 O2 / L2 (S2 V2 O2) , V P / V S2 P L2 V2 O2
      not: добије > добиће / добити / добио @verb-form-after(ако,PRESENT)
    real-condition.5:
      say: V@verb-first-in-question могу=can+i | Xb ли=QUESTION | Vb да=LINKER добијем=get | O повраћај_новца=refund | L2 ако=if@condition-with(ако) | E2 [ ми=i+DATIVE ] | S2 сандале=sandal | V2 не=not одговарају=fit ?
      also: L2 E2 (S2 V2) , V Xb Vb O / V Xb Vb O L2 E2 V2 S2 / V Xb , L2 E2 (S2 V2) , Vb O / V Vb O L2 E2 (S2 V2) ~Xb
    exception-or-requirement.1:
      say: Vb нећу=not+FUTURE+i | O те=you+ACCUSATIVE | V звати=call , | L2 осим=unless+PART ако=unless@unless-with(осим_ако) | V2 није=be+not@empty-negative(осим_ако) | C2 хитно=urgent .
      also:
        - L2 V2 C2 , Vb O V
        - нећу те звати ако није хитно.
        - ако није хитно, нећу те звати.
      not: осим ако > ако осим @fixed-expression(осим_ако) / осим @word-needed(ако) / без ако @unless-with(осим_ако)
    exception-or-requirement.2:
      say: V можеш=can+you>may-allowed+you | Vb да=LINKER позајмиш=borrow | O мој=my комби=van | L2 док=as-long-as@as-long-as-with(док_год) [ год=as-long-as+PART ] | V2 возиш=drive+you | M2 пажљиво=carefully .
      also: (V (Vb O) / O V Vb) L2 (V2 M2) / L2 (V2 M2) , (V (Vb O) / O V Vb)
      not: док год возиш > год док возиш @fixed-expression(док_год) / год возиш @word-needed(док) / док год возити @verb-agrees
    exception-or-requirement.3:
      say: Vb нећемо=not+FUTURE+we | V добити=get | O сто=table | L2 ако=if>unless | V2 немамо=not+have+we@negative-in-verb | O2 резервацију=reservation .
      also: L2 (V2 O2) , (Vb-V O) / (Vb-V O) L2 (V2 O2)
    exception-or-requirement.4:
      say: S сваки=every>any хостел=hostel | V је=be | C у_реду=fine-acceptable | L2 док=as-long-as@as-long-as-with(док_год) [ год=as-long-as+PART ] | V2 је=be+it:он | C2 чист=clean .
      also:
        - C V S L2 V2 C2 / L2 V2 C2 , (S V C / C V S)
        - S V , L2 V2 C2 , C
        - сваки је хостел у реду док год је чист.
        - док год је чист, сваки је хостел у реду.
      not: год је чист > год чист је @clitic-second / год чист @word-needed(је) / год је чиста @adjective-agrees
    exception-or-requirement.5:
      say: S оркестар=orchestra | Vb ће=FUTURE | V свирати=play-music | P на_отвореном=outdoors , | L2 осим=unless+PART ако=unless@unless-with(осим_ако) | V2 буде=be+PRESENT>exist | S2@existing-thing-after-verb олује=storm+GENITIVE .
      also: (S Vb (V P) / P Vb (S V)) , L2 V2 S2 / L2 V2 S2 , S Vb (V P) / S Vb , L2 V2 S2 , V P
      not: осим ако > ако осим @fixed-expression(осим_ако) / осим @word-needed(ако) / без ако @unless-with(осим_ако)
    story.1:
      say: L2 ако=if | T2 у=in суботу=saturday | V2 причуваш_дете=babysit:причувати_дете+you , | V скуваћу=cook:скувати+FUTURE+i | R ти=you+DATIVE | O вечеру=dinner .
    story.2:
      say: S Нина=nina | V оклева=hesitate | L2 јер=because | X2 се=REFLEXIVE | T2 још=still:још | V2 сећа=remember | O2 његове=his ужасне=horrible чорбе=soup:чорба од=of купуса=cabbage .
    story.3:
      say: S Сара=sara и=and ја=i | Vb ћемо=FUTURE | V пропустити=miss-event | O џез=jazz концерт=concert | L2 ако=if>unless | R2 нам=we+DATIVE | V2 не=not помогнеш=help+you .
    story.4:
      say: V доћи=come | Vb ћу=FUTURE+i , | L2 али=but само=only ако=if>as-long-as | V2 обећаш=promise+you | L3 да=that-clause | V3b нећеш=not+FUTURE | V3 кувати=cook !
      clauses: 3=O2
    story.5:
      say: T у=in суботу=saturday | S Омар=omar | V наручује=order:наручивати | O пицу=pizza , | L2 а=and:а | S2 његова=his ћерка=daughter | M2 срдачно=warmly | V2 захваљује=thank:захваљивати | R2 Нини=nina .
      clauses: 2=main
  questions:
    - Куда Омар и Сара желе да иду? | На концерт. | На свадбу. | У ресторан.
    - Шта Омар мора да обећа? | Да неће кувати. | Да неће каснити. | Да неће певати.

what-happened:
  title: Шта се догодило
  patterns:
    background-and-event:
      name: Шта је трајало када се нешто десило
      shape:
        - S је V O кад је S V
        - док је S V , S је V
      notes: imperfective-for-ongoing perfective-for-whole background-and-event(док,кад)
      forms:
        - прелазити → прећи
        - звонити → зазвонити
        - улазити → ући
    before-after-doing:
      name: Једна радња пре или после друге
      shape:
        - V O пре него што V O
        - након што V O , S V
      notes: before-with(пре_него_што) after-with(након_што) clitic-second
  sentences:
    background-and-event.1:
      say: V пеглао=iron-verb+IMPERFECTIVE@imperfective-for-ongoing | Vb сам=AUXILIARY+i | O кошуљу=shirt | L2 кад=when-link | V2b је=AUXILIARY | V2@verb-before-new-subject зазвонио=ring-verb:зазвонити+PERFECTIVE@perfective-for-whole | S2@new-subject-last телефон=phone .
      also: (V Vb O / O Vb V) L2 V2b (V2 S2) / L2 V2b (V2 S2) , (V Vb O / O Vb V)
      not: пеглао сам > пеглајући сам @form-needed(PAST) / пеглала сам @form-matches-speaker / сам пеглао @clitic-second
    background-and-event.2:
      say: S Нина=nina | Vb је=AUXILIARY | V повредила=hurt-injure+PERFECTIVE | O ручни_зглоб=wrist | L2 док=while | V2b је=AUXILIARY+she | V2 играла=play+IMPERFECTIVE@imperfective-for-ongoing | O2 тенис=tennis .
      also:
        - S Vb O V L2 V2b V2 O2 / L2 V2b V2 O2 , S Vb V O / L2 V2b S V2 O2 , V Vb O / S Vb , L2 V2b V2 O2 , V O
        - O Vb S V L2 V2b V2 O2 / S Vb V O L2 V2b O2 V2
      not: док је играла > док је одиграла @imperfective-for-ongoing / док играла је @clitic-second / током је играла @word-for-this-sense(док,током)
    background-and-event.3:
      say: V прелазили=cross+IMPERFECTIVE@imperfective-for-ongoing | Vb смо=AUXILIARY+we | O мост=bridge | L2 кад=when-link | V2b је=AUXILIARY | S2 мотор=engine | V2 стао=stop+PERFECTIVE@perfective-for-whole .
      also: (V Vb O / O Vb V) L2 V2b (V2 S2) / L2 V2b (S2 V2) , V Vb O
    background-and-event.4:
      say: L2 док=while | V2b су=AUXILIARY | S2 сви=everyone | V2 спавали=sleep+IMPERFECTIVE@imperfective-for-ongoing , | S провалник=burglar | Vb је=AUXILIARY | V ушао=enter+PERFECTIVE | P у=into кућу=house .
      also: L2 V2b (S2 V2) , (S Vb (P V) / P Vb (V S) / V Vb (S P)) / (S Vb (V P) / P Vb (V S) / V Vb (S P)) L2 V2b (S2 V2) / S Vb , L2 V2b S2 V2 , V P / P Vb , L2 V2b S2 V2 , V S
      not: су сви спавали > сви спавали су @clitic-second / сви спавали @word-needed(су) / је сви спавао @verb-agrees
    background-and-event.5:
      say: O шта=what | Vb сте=AUXILIARY+you:ви | V радили=do+IMPERFECTIVE@imperfective-for-ongoing | L2 кад=when-link | V2b сте=AUXILIARY+you:ви | V2 чули=hear | O2 експлозију=explosion ?
      also: L2 V2b V2 O2 , O Vb V
    before-after-doing.1:
      say: V опери=wash+IMPERATIVE | O руке=hand | L2 пре=before@before-with(пре_него_што) него_што=before+PART | V2 додирнеш=touch+you | O2 рану=wound .
      also: L2 (V2 O2) , (V O) / (V O) L2 (V2 O2)
      not: него_што додирнеш > додирнеш @word-needed(него_што) / него_што додирнути / него_што додирнуо @verb-form-after(пре_него_што,PRESENT)
    before-after-doing.2:
      say: L2 након=after:након@after-with(након_што) што=after+PART | V2b је=AUXILIARY | V2 распаковала=unpack | O2 кофер=suitcase , | S Мија=mia | Vb је=AUXILIARY | M кратко=short | V одремала=sleep:одремати>take+nap .
      also: L2 V2b V2 O2 , S Vb V M / S Vb (M V) L2 V2b V2 O2 / L2 V2b S V2 O2 , (M Vb V / V Vb M) / S Vb , L2 V2b V2 O2 , M V
      not: што је распаковала > је распаковала @word-needed(што) / што распаковала је @clitic-second / да је распаковала @fixed-expression(након_што)
    before-after-doing.3:
      say: T увек=always | V проверим=check+i | O прогнозу=forecast | L2 пре=before@before-with(пре_него_што) него_што=before+PART | V2 одем=go:отићи+i | P2 на=to:на пецање=fish-verb+VERBAL_NOUN .
      also: (T V O) L2 V2 P2 / L2 V2 P2 , (T V O) / T L2 V2 P2 V O
    before-after-doing.4:
      say: L2 након=after:након@after-with(након_што) што=after+PART | X2 се=REFLEXIVE | S2 путер=butter | V2 отопи=melt , | V додај=add+IMPERATIVE | O остале=other:остали састојке=ingredient .
      also: L2 X2 V2 S2 , V O / (V O) L2 X2 (S2 V2)
      not: што се путер > се путер @word-needed(што) / што путер се @clitic-second / да се путер @fixed-expression(након_што)
    before-after-doing.5:
      say: V размотрили=discuss | Vb су=AUXILIARY+they | O уговор=agreement | L2 пре=before@before-with(пре_него_што) него_што=before+PART | V2b су=AUXILIARY | O2 га=it:он+ACCUSATIVE | V2 потписали=sign .
      also:
        - O Vb V L2 V2b O2 V2 / L2 V2b O2 V2 , (V Vb O / O Vb V) / L2 V2b V2 O , V Vb O2
        - V Vb O L2 V2b V2 ~O2
      not: него_што су га > су га @word-needed(него_што) / него_што га су @clitic-cluster / него_што га @word-needed(су)
    story.1:
      say: S Лео=leo | Vb је=AUXILIARY | M с=with Мијом=mia | V чекао=wait | P на=on аеродрому=airport | L2 кад=when-link | V2b је=AUXILIARY | V2 приметио=notice | O2 проблем=problem .
    story.2:
      say: L2 пре_него_што=before | V2b сам=AUXILIARY | V2 кренуо=leave:кренути | P2 од=from:од куће=home , | V ставио=put | Vb сам=AUXILIARY+i | O пасош=passport | P на=on сигурно=safe:сигуран место=place , | L3 али=but | P3 где=where ?
      clauses: 3=main
    story.3:
      say: L2 након_што=after:након_што | V2b је=AUXILIARY | V2 претражила=search-through | O2 сав=all његов=his пртљаг=luggage , | S Мија=mia | Vb је=AUXILIARY | V уздахнула=sigh | L3 и=and | V3 села=sit-down .
      clauses: 3=main
    story.4:
      say: S Лео=leo | Vb је=AUXILIARY | V звао=call | O такси=taxi | L2 кад=when-link | X2 се=REFLEXIVE | S2 она=she | M2 изненада=suddenly | V2 закикотала=giggle .
    story.5:
      say: O шта=what | X то=EMPHASIS | V држиш=hold+you | P у=in другој=other руци=hand ?
  questions:
    - Где је био пасош? | У Леовој руци. | У Леовом пртљагу. | У Леовој кући.
    - Шта је Лео радио кад се Мија закикотала? | Звао је такси. | Куповао је карту. | Отварао је кофер.

goals:
  title: Циљеви
  patterns:
    own-purpose:
      name: Ради чега нешто радите
      shape:
        - S V да би V O
        - S V да V O
      notes: purpose-with(да_би) verb-agrees
      forms:
        - да бих купио, да би купио
        - да бисмо купили, да бисте купили
        - идем да купим
    purpose-for-others:
      name: Када нешто радите ради другога
      shape:
        - S V да би S V
        - S V да S не V
      notes: purpose-for-other-with(да_би) verb-agrees clitic-second
      forms:
        - да би Сара могла, да би сви могли
        - да не паднете
  sentences:
    own-purpose.1:
      say: S Том=tom | V штеди=save-money | O [ новац=money ] | L2 да=so-that@purpose-with(да_би) | V2b би=CONDITIONAL | V2 отворио=open | O2 ресторан=restaurant .
      also: L2 V2b V2 O2 , S V O / L2 V2b S V2 O2 , V O / S V O L2 V2b O2 V2 / S , L2 V2b V2 O2 , V O / S O V L2 V2b V2 O2
      not: да би отворио > за отворити @purpose-with(да_би) / да отворио би @clitic-second / да бих отворио @verb-agrees
    own-purpose.2:
      say: V вежбам=practice-verb+i>do+i | O јогу=yoga | L2 да=so-that@purpose-with(да_бих) | V2b бих=CONDITIONAL+i | V2 смањила=reduce | O2 стрес=stress .
      also: (V O) L2 V2b (V2 O2) / L2 V2b V2 O2 , (V O)
      not: да бих смањила > за смањити @purpose-with(да_бих) / да смањила @word-needed(бих) / да бих смањио @form-matches-speaker
    own-purpose.3:
      say: S Нина=nina | M вредно=hard-adv | V учи=study:учити | L2 да=so-that@purpose-with(да_би) | V2b би=CONDITIONAL | V2 добила=get | O2 стипендију=scholarship .
      also: (S (V M) / M V S) L2 V2b (V2 O2) / L2 V2b V2 O2 , S (M V) / L2 V2b S V2 O2 , (M V) / S , L2 V2b V2 O2 , (M V)
    own-purpose.4:
      say: V попели=climb | Vb смо=AUXILIARY+we | X се=REFLEXIVE | P на=on брдо=hill | L2 да=so-that@purpose-with(да) | V2 гледамо=watch+we | O2 излазак_сунца=sunrise .
      also: (V Vb X P / P Vb X V) L2 (V2 O2) / L2 V2 O2 , V Vb X P
      not: да гледамо > за гледамо @purpose-with(да) / гледамо да @linker-first / да гледали @verb-form-after(да,PRESENT)
    own-purpose.5:
      say: V притисните=press+IMPERATIVE | O зелено=green дугме=button | L2 да=so-that@purpose-with(да_бисте) | V2b бисте=CONDITIONAL+you:ви | V2 потврдили=confirm | O2 уплату=payment .
      also: L2 V2b V2 O2 , (V O) / (V O) L2 V2b (V2 O2)
      not: бисте потврдили > потврдили бисте @clitic-second / потврдили @word-needed(бисте) / бих потврдили @verb-agrees
    purpose-for-others.1:
      say: V говорите=speak+IMPERATIVE | M полако=slowly | L2 да=so-that@purpose-for-other-with(да_бих) | V2b бих=CONDITIONAL+i | V2 могао=can | V2c да=LINKER преведем=translate | O2 све=everything .
      also:
        - (V M) L2 V2b (O2 V2 V2c / V2 (O2 V2c)) / L2 V2b (O2 V2 V2c / V2 (O2 V2c)) , V M
        - говорите полако да бих могао да све преведем.
        - говорите полако да све преведем.
        - (V M) V2c O2 ~L2 ~V2b ~V2
        - да бих могао да све преведем, говорите полако.
        - полако говорите да бих могао да све преведем.
      not: бих могао > бисте могао @verb-agrees / могао бих @clitic-second / бих могла @form-matches-speaker
    purpose-for-others.2:
      say: S Омар=omar | Vb је=AUXILIARY | V навукао=close:навући | O завесе=curtain | L2 да=so-that@purpose-for-other-with(да_би) | V2b би=CONDITIONAL | S2 Сара=sara | V2 могла=can | V2c да=LINKER спава=sleep .
      also:
        - L2 V2b (S2 V2) V2c , S Vb (V O) / (S Vb (V O) / O Vb S V / V Vb S O) L2 V2b (S2 V2) V2c / S Vb , L2 V2b S2 V2 V2c , V O
        - Омар је навукао завесе да Сара спава.
      not: би Сара могла > Сара могла би @clitic-second / би Сара могао @verb-agrees-gender / Сара могла @word-needed(би)
    purpose-for-others.3:
      say: V држаћу=hold+FUTURE+i | O мердевине=ladder | L2 да=so-that@purpose-for-other-with(да) | V2 не=not паднете=fall+you:ви .
      also: L2 V2 , V O
      not: не паднете > паднете не @negation-before-verb / не пасти @verb-form-after(да,PRESENT) / не паднеш @form-matches-listener
    purpose-for-others.4:
      say: V шапућемо=whisper+we | L2 да=so-that@purpose-for-other-with(да) | O2 нас=we+ACCUSATIVE | S2 деца=child+PLURAL | V2 не=not чују=hear .
      also: V L2 O2 V2 S2 / L2 O2 (S2 V2) , V / V L2 S2 V2 ~O2
    purpose-for-others.5:
      say: V нацртала=draw:нацртати | Vb је=AUXILIARY+she | O дијаграм=diagram | L2 да=so-that@purpose-for-other-with(да_би) | V2b би=CONDITIONAL | S2 сви=everyone | V2 могли=can | V2c да=LINKER разумеју=understand .
      also:
        - L2 V2b S2 V2 V2c , V Vb O / (V Vb O / O Vb V) L2 V2b (S2 V2) V2c
        - нацртала је дијаграм да сви разумеју.
      not: би сви могли > сви могли би @clitic-second / би сви могла @verb-agrees / сви могли @word-needed(би)
    story.1:
      say: S Том=tom | V продаје=sell:продавати | O комби=van | L2 да=so-that | V2b би=CONDITIONAL | V2 купио=buy | O2 опрему=equipment за=for свој=his:свој нови=new ресторан=restaurant .
    story.2:
      say: T прве=first вечери=evening | P у=in крају=neighborhood | V@absence-with(нема) нема=not+have>not+exist | O струје=electricity .
    story.3:
      say: S господин_Силва=mr-silva | V доноси=bring:доносити | O свеће=candle | L2 да=so-that | V2b би=CONDITIONAL | S2 Том=tom | V2 могао=can | V2c да=LINKER кува=cook .
    story.4:
      say: S једини=only-adj осветљени=bright прозор=window у=in улици=street | T убрзо=soon:убрзо | V привлачи=attract:привлачити | O радозналу=curious гомилу=crowd .
    story.5:
      say: T следеће=next вечери=evening | S Том=tom | M сам=self:сам | V гаси=turn-off | O светла=light-lamp .
  questions:
    - Шта Том продаје? | Комби. | Шпорет. | Стан.
    - Шта привлачи људе у ресторан? | Светло у прозору. | Мирис хране. | Ниске цене.

passing-it-on:
  title: Препричавање
  patterns:
    reporting-statements:
      name: Шта је неко рекао
      shape: S је V да S V
      notes: that-clause-with(да) reported-tense-stays clitic-second
      forms:
        - уморна сам → рекла је да је уморна
        - лет ће каснити → рекли су да ће лет каснити
    question-inside:
      name: Питање унутар реченице
      shape:
        - S V где је S
        - S V да ли S V
      notes: indirect-question-with(да_ли) reported-tense-stays clitic-second
  sentences:
    reporting-statements.1:
      say: S Сара=sara | Vb је=AUXILIARY | V рекла=say | L2 да=that-clause | V2 је=be+she@reported-tense-stays | C2 исцрпљена=exhausted .
      clauses: 2=O
      also: V Vb S L2 V2 C2
      not: да је исцрпљена > да исцрпљена је @clitic-second / је исцрпљена @word-needed(да) / да је исцрпљен @adjective-agrees
    reporting-statements.2:
      say: S станодавац=landlord | R ми=i+DATIVE | Vb је=AUXILIARY | V рекао=tell | L2 да=that-clause | S2 кирија=rent-noun | V2 укључује=include@reported-tense-stays | O2 струју=electricity .
      clauses: 2=O
      also: (S R Vb V / V R Vb S) L2 (S2 V2 O2 / S2 O2 V2)
      not: ми је рекао да > је ми рекао да @clitic-cluster / ме је рекао да @receiver-case(DATIVE) / ми је рекао то @that-clause-with(да)
    reporting-statements.3:
      say: S Нина=nina | V каже=say:казати | L2 да=that-clause@that-clause-with(да) | V2 је=be+she | C2 алергична=allergic | M2 на=on>to кикирики=peanut .
      clauses: 2=O
      also:
        - (S V) L2 V2 (C2 M2)
        - S V2 , V , C2 M2 ~L2
    reporting-statements.4:
      say: V рекао=tell | Vb си=AUXILIARY+you | R ми=i+DATIVE | L2 да=that-clause | S2 сос=sauce | V2 није=be+not@reported-tense-stays | C2 љут=spicy !
      clauses: 2=O
      also: V Vb R L2 V2 (S2 C2)
    reporting-statements.5:
      say: S авио-компанија=airline | Vb је=AUXILIARY | V саопштила=announce | L2 да=that-clause | V2b ће=FUTURE@reported-tense-stays | S2 лет=flight | V2 каснити=late:каснити .
      clauses: 2=O
      also: (S Vb V / S V Vb / V Vb S) L2 V2b (S2 V2)
      not: ће лет каснити > би лет каснити @reported-tense-stays / лет каснити ће @clitic-second / ће лет каснио @verb-form-after(ће,INFINITIVE)
    question-inside.1:
      say: X да=QUESTION | Xb ли=QUESTION | V знате=know+you:ви | P2 где=where@indirect-question-with(где) | V2 је=be | S2 најближа=near-adj:близак+SUPERLATIVE апотека=pharmacy ?
      clauses: 2=O
      also: (V Xb / V) P2 V2 S2 / P2 V2 S2 , (X Xb V / V Xb) ~X ~Xb
      not: где је најближа апотека > где најближа апотека је @clitic-second / да где је најближа апотека @word-not-needed(да) / где најближа апотека @word-needed(је)
    question-inside.2:
      say: S Мија=mia | Vb је=AUXILIARY | V питала=ask | L2 да=whether+PART ли=whether@indirect-question-with(да_ли) | V2 је=be@reported-tense-stays | S2 достава=delivery | C2 бесплатна=free-of-charge .
      clauses: 2=O
      also:
        - (S Vb V / V Vb S) L2 V2 (S2 C2)
        - Мија је питала је ли достава бесплатна.
        - питала је Мија је ли достава бесплатна.
      not: да ли > ако @word-for-this-sense(да_ли,ако) / ли да @fixed-expression(да_ли) / да @word-needed(ли)
    question-inside.3:
      say: V не=not могу=can+i | L да=LINKER | X се=REFLEXIVE | Vb сетим=remember:сетити_се | M2 колико=how-much@indirect-question-with(колико) | V2 кошта=cost | S2 осигурање=insurance .
      clauses: 2=O
      also: V L X Vb M2 S2 V2 / M2 (V2 S2) , V L X Vb
    question-inside.4:
      say: S професорка=professor:професорка | Vb је=AUXILIARY | V објаснила=explain | M2 зашто=why@indirect-question-with(зашто) | V2b је=AUXILIARY | S2 експеримент=experiment | V2 пропао=fail .
      clauses: 2=O
      also: (S Vb V / V Vb S) M2 V2b (S2 V2) / M2 V2b (S2 V2) , V Vb S
    question-inside.5:
      say: V@verb-first-in-question можете=can+you:ви | Xb ли=QUESTION | Vb да=LINKER проверите=check | L2 да=whether+PART ли=whether@indirect-question-with(да_ли) | V2b је=AUXILIARY | V2 стигао=arrive | S2 [ мој=my ] пакет=package ?
      clauses: 2=O
      also:
        - (V Xb / V) Vb L2 V2b (S2 V2) ~Xb
        - можете ли да проверите је ли стигао мој пакет?
        - можете ли да проверите је ли мој пакет стигао?
        - да ли можете да проверите је ли стигао мој пакет?
        - да ли можете да проверите је ли мој пакет стигао?
      not: ли је стигао > је стигао @word-needed(ли) / ли стигао је @clitic-second / је ли стигао @clitic-cluster
    story.1:
      say: S Лео=leo | V каже=tell:казати | R Тому=tom | L2 да=that-clause | T2 вечерас=tonight | V2 долази=come:долазити | S2@new-subject-last познати=famous гастрономски=food:гастрономски критичар=critic .
      clauses: 2=O
    story.2:
      say: S Том=tom | V не=not зна=know | C2 ко=who | V2 је=be | S2 критичар=critic , | L3 па=so | S3 сваки=every гост=guest | V3 добија=get:добијати | O3 бесплатан=free-of-charge десерт=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T у=at:у поноћ=midnight | S Лео=leo | V зове=call | L2 и=and | V2 пита=ask | L3 да_ли=whether | V3b је=AUXILIARY | S3 вече=evening | M3 добро=well | V3 прошло=pass:проћи>go .
      clauses: 2=main 3=O2
    story.4:
      say: S сви=everyone | Vb су=AUXILIARY | V били=be+PAST | C одушевљени=delighted , | L2 али=but | S2 који=which гост=guest | V2b је=AUXILIARY | V2 био=be+PAST | C2 критичар=critic ?
      clauses: 2=main
    story.5:
      say: X извини=sorry , | V побркао=confuse-mix-up | Vb сам=AUXILIARY+i | O датуме=date , | S2 критичарка=critic:критичарка | V2 долази=come:долазити | T2 сутра=tomorrow .
      clauses: 2=main
  questions:
    - Шта Том даје сваком госту? | Десерт. | Кафу. | Попуст.
    - Зашто се Лео извињава? | Погрешио је дан. | Заборавио је да плати. | Пробудио је Тома.

at-work:
  title: На послу
  patterns:
    asking-someone-to:
      name: Када од некога нешто тражите
      shape:
        - S V O да V O
        - S V R да не V
      notes: ask-someone-with(да) verb-form-after(да,PRESENT)
      forms:
        - замолити Мију да дође
        - рећи Мији да дође
        - желите да дођем
    how-long-since:
      name: Колико дуго и откад
      shape:
        - S V већ T
        - S V од T
      notes: present-for-continuing duration-with(већ) since-with(од)
      forms:
        - шест година → већ шест година
        - уторак → од уторка
  sentences:
    asking-someone-to.1:
      say: S госпођа_Новак=ms-novak | Vb је=AUXILIARY | V замолила=ask-request | O Мију=mia | L2 да=LINKER@ask-someone-with(да) | V2 припреми=prepare | O2 презентацију=presentation .
      clauses: 2=Ob
      also: (S (V Vb) O / S Vb O V / O Vb S V / V Vb S O) L2 (V2 O2)
      not: да припреми > припремити @ask-someone-with(да) / да припремила @verb-form-after(да,PRESENT) / припреми @word-needed(да)
    asking-someone-to.2:
      say: S [ моја=my ] шефица=boss:шефица | R ми=i+DATIVE | Vb је=AUXILIARY | V рекла=tell-instruct | L2 да=LINKER@ask-someone-with(да) | V2 ажурирам=update+i | O2 сајт=website .
      clauses: 2=O
      also:
        - (S R Vb V / V R Vb S) L2 (V2 O2)
        - моја шефица је рекла да ажурирам сајт.
        - S Vb V L2 O2 V2 ~R
    asking-someone-to.3:
      say: X да=QUESTION | Xb ли=QUESTION | V желите=want+you:ви | L2 да=LINKER@ask-someone-with(да) | V2 присуствујем=attend+i | O2 састанку=meeting+DATIVE@verb-takes-case(присуствовати,DATIVE) ?
      clauses: 2=O
      also: (X Xb V / V Xb / V) L2 (V2 O2) ~X ~Xb
      not: да присуствујем > ме присуствовати @ask-someone-with(да) / да присуствовати @verb-form-after(да,PRESENT) / присуствујем @word-needed(да)
    asking-someone-to.4:
      say: S Омар=omar | Vb је=AUXILIARY | V рекао=tell-instruct | R [ својим=his:свој ] ученицима=student:ученик | L2 да=LINKER@ask-someone-with(да) | O2 га=he+ACCUSATIVE | V2 не=not прекидају=interrupt .
      clauses: 2=O
      also:
        - (S Vb R V / R Vb S V / V Vb S R) L2 O2 V2
        - S V Vb R L2 O2 V2
      not: да га не прекидају > да не га прекидају / да не прекидају га @clitic-second / да га не прекидати @verb-form-after(да,PRESENT)
    asking-someone-to.5:
      say: X [ молим_вас=please ] , | V тражите=ask-request:тражити+IMPERATIVE | M од=from:од њих=they | L2 да=LINKER@ask-someone-with(да) | V2 испоруче=deliver | O2 робу=goods | T2 у=in понедељак=monday .
      clauses: 2=O
      also:
        - X , V M L2 (V2 O2 T2) / V M L2 (V2 O2 T2) , X / V M , X , L2 (V2 O2 T2)
        - X , M V L2 (V2 O2 T2) / V , X , M L2 (V2 O2 T2)
    how-long-since.1:
      say: S Сара=sara | V ради=work@present-for-continuing | P на=on>at овој=this клиници=clinic | T [ већ=already>for-duration ] шест=six година=year .
      also:
        - (S V P T)
        - Сара већ ради на овој клиници шест година.
        - Сара већ ради шест година на овој клиници.
      not: већ шест година > за шест година / у шест година @duration-with(већ) / већ шест године @number-takes-form(шест,GENITIVE)
    how-long-since.2:
      say: T колико=how-long дуго=how-long+PART | V сте=be+you:ви@present-for-continuing | C новинар=journalist ?
      also: колико сте дуго новинар?
    how-long-since.3:
      say: V чекамо=wait+we@present-for-continuing | O вашу=your:ваш одлуку=decision | T од=since@since-with(од) уторка=tuesday+GENITIVE .
      also: (V O T)
      not: од уторка > од уторак @preposition-takes-case(од,GENITIVE) / откад уторка @word-for-this-sense(од,откад) / из уторка @since-with(од)
    how-long-since.4:
      say: C незапослен=unemployed | V је=be+he@present-for-continuing | L2 откад=since:откад@since-with(откад) | X2 се=REFLEXIVE | S2 фабрика=factory | V2 затворила=close:затворити_се .
      also: C V L2 X2 V2 S2 / L2 X2 (S2 V2) , C V
      not: откад > од @word-for-this-sense(откад,од) / одакле @word-for-this-sense(откад,одакле) / из @since-with(откад)
    how-long-since.5:
      say: V анализирам=analyze+i@present-for-continuing | O ове=this резултате=result | T [ већ=already>for-duration ] три=three сата=hour .
      also:
        - (V O T)
        - већ анализирам ове резултате три сата.
      not: анализирам > сам анализирајући / била анализирам / анализирати @present-for-continuing
    story.1:
      say: S госпођа_Новак=ms-novak | V тражи=ask-request:тражити | R од=from:од Мије=mia | L2 да=LINKER | V2 осмисли=design-verb:осмислити | O2 лого=logo за=for пекару=bakery .
      clauses: 2=O
    story.2:
      say: V цртам=draw+i | T од=since понедељка=monday , | L2 а=and:а | S2 свака=every идеја=idea | V2 је=be | C2 бескорисна=useless !
      clauses: 2=main
    story.3:
      say: S госпођа_Новак=ms-novak | V одбија=reject:одбијати | O десет=ten цртежа=drawing , | L2 али=but | V2 зури=stare | P2 у=into један=one обичан=plain браон=brown круг=circle .
      clauses: 2=main
    story.4:
      say: V желим=want+i | L2 да=LINKER | O2 овај=this величанствени=magnificent колачић=cookie | V2 пошаљете=send+you:ви | R2 пекару=baker .
      clauses: 2=O
    story.5:
      say: S Мија=mia | V клима_главом=nod | L2 и=and | M2 потајно=secretly | V2 захваљује=thank:захваљивати | R2 шољи=cup кафе=coffee | S3 која=RELATIVE | V3b је=AUXILIARY | V3 оставила=leave-behind | O3 траг=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Коме треба лого? | Пекару. | Лекару. | Фризеру.
    - Од чега је настао браон круг? | Од шоље кафе. | Од поломљене оловке. | Од чоколадног колачића.

then-and-now:
  title: Некад и сад
  patterns:
    past-habits:
      name: Некадашње навике
      shape:
        - некада сам V O
        - S је некада V O
      notes: past-habit-with(некада) imperfective-for-ongoing
      forms:
        - закључати → закључавати → некада су закључавали
        - скупити → скупљати → некада сам скупљао
    start-stop-become:
      name: Почети, престати, постати
      shape:
        - S је почео да Vb
        - S постаје C
      notes: start-stop-with(почети) start-stop-with(престати) verb-form-after(почети,IMPERFECTIVE) become-with(постати)
  sentences:
    past-habits.1:
      say: T некада=formerly@past-habit-with(некада) | Vb сам=AUXILIARY+i | V свирала=play-music+IMPERFECTIVE | O флауту=flute | Tb сваки=every дан=day .
      also: T Vb (V O Tb) / V Vb (T O Tb) / O Vb T (V Tb) / Tb Vb T V O / V Vb (O Tb) / Tb Vb V O ~T
      not: свирала > одсвирала @imperfective-for-ongoing / свирати @form-needed(PAST) / свирао @form-matches-speaker
    past-habits.2:
      say: S господин_Силва=mr-silva | Vb је=AUXILIARY | T некада=formerly@past-habit-with(некада) | V пројектовао=design-verb | O моторе=engine за=for бродове=ship .
      also: T Vb S (V O) / S T Vb V O / S Vb (V T O) / O Vb (T S) V / O Vb T V S
    past-habits.3:
      say: T некада=formerly@past-habit-with(некада) | Vb смо=AUXILIARY+we | V пливали=swim+IMPERFECTIVE | P близу=near водопада=waterfall .
      also: T Vb P V / V Vb (T P) / P Vb (T V)
      not: смо пливали > смо пливао @verb-agrees / смо пливати @form-needed(PAST) / пливали @word-needed(смо)
    past-habits.4:
      say: X да=QUESTION | Xb ли=QUESTION | Vb сте=AUXILIARY+you:ви | T некада=formerly | V скупљали=collect+IMPERFECTIVE@imperfective-for-ongoing | O разгледнице=postcard ?
      also: X Xb Vb (T V O) / X Xb Vb V O / T Vb V O / V Vb (T O) ~X ~Xb ~T
    past-habits.5:
      say: S [ моји=my ] родитељи=parent | T некада=formerly | Vb нису=not+AUXILIARY | V закључавали=lock:закључавати+IMPERFECTIVE@imperfective-for-ongoing | O врата=door .
      also: (T S) (Vb-V O) / S Vb T V O / S Vb V (T O) / O (S T) Vb V / T Vb S V O
      not: нису закључавали > не закључавали @past-negation-with(нису) / нису закључавати @form-needed(PAST) / није закључавао @verb-agrees
    start-stop-become.1:
      say: S Мија=mia | Vb је=AUXILIARY | V почела=start@start-stop-with(почети) | Vc да=LINKER иде=go+IMPERFECTIVE | P у=to:у теретану=gym .
      also: V Vb S Vc P / S Vb V P Vc / P Vb S V Vc
      not: да иде > да оде @verb-form-after(почети,IMPERFECTIVE) / иде @word-needed(да) / да ишла @verb-form-after(да,PRESENT)
    start-stop-become.2:
      say: X да=QUESTION | Xb ли=QUESTION | Vb је=AUXILIARY | S [ ваша=your:ваш ] ћерка=daughter | V престала=stop-doing@start-stop-with(престати) | Vc да=LINKER кашље=cough | T ноћу=night ?
      also:
        - (X Xb Vb S / Vb Xb S / S Vb) (V (Vc T) / T V Vc) / (X Xb Vb / Vb Xb) V S (Vc T) ~X ~Xb
        - да ли је ваша ћерка престала да ноћу кашље?
        - је ли ваша ћерка престала да ноћу кашље?
    start-stop-become.3:
      say: S Нина=nina | T после=after дипломирања=graduation | V жели=want | L да=LINKER | Vb постане=become@become-with(постати) | C истраживачица=researcher:истраживачица .
      also: (S V T) L Vb C / S V L (T Vb-C)
    start-stop-become.4:
      say: V престао=stop-doing@start-stop-with(престати) | Vb сам=AUXILIARY+i | L да=LINKER | X се=REFLEXIVE | Vc бријем=shave+IMPERFECTIVE | L2 јер=because | V2b сам=AUXILIARY+i | V2 желео=want | O2 браду=beard .
      also: V Vb L X Vc L2 V2b O2 V2
      not: да се бријем > да се обријем @verb-form-after(престати,IMPERFECTIVE) / да бријем се @clitic-cluster / се бријем @word-needed(да)
    start-stop-become.5:
      say: S клима=climate | P у=in овом=this региону=region | V постаје=become:постајати@become-with(постајати) | C [ све=more:све ] сувља=dry+COMPARATIVE .
      also: P (S V) C / S V (C P)
      not: постаје > се постаје @word-not-needed(се) / је постаје @word-not-needed(је) / постају @verb-agrees
    story.1:
      say: S господин_Силва=mr-silva | Vb је=AUXILIARY | T некада=formerly | V плесао=dance | M са=with својом=his:свој женом=wife | P поред=next-to фонтане=fountain .
    story.2:
      say: L2 након_што=after:након_што | V2b је=AUXILIARY | S2 она=she | V2 умрла=die , | V@verb-first-no-subject престао=stop-doing | Vb је=AUXILIARY+he | Vc да=LINKER иде=go | P тамо=there | L3 и=and | V3 постао=become | V3b је=AUXILIARY | C3 усамљен=lonely .
      clauses: 3=main
    story.3:
      say: T једне=one недеље=sunday | O га=he | S Омар=omar | V одводи=take-somewhere:одводити | P тамо=there | L2 и=and | V2 почиње=start:почињати | V2b да=LINKER свира=play-music | O2 њену=her омиљену=favorite песму=song .
      clauses: 2=main
    story.4:
      say: S Омарова=omar+POSSESSIVE ћеркица=small+daughter:ћеркица | V хвата=grab:хватати | O господина_Силву=mr-silva | M за=by:за руке=hand | L2 и=and | S2 њих=they двоје=two:двоје | V2 плешу=dance .
      clauses: 2=main
    story.5:
      say: S и=also:и моја=my жена=wife | O ме=i | Vb је=AUXILIARY | V газила=step-verb | P по=on:по ногама=foot:нога !
  questions:
    - Где су господин Силва и његова жена некада плесали? | Поред фонтане. | На мосту. | У својој башти.
    - Ко сада плеше с господином Силвом? | Омарова ћерка. | Омарова жена. | Омарова мајка.

the-news:
  title: Вести
  patterns:
    what-was-done:
      name: Шта је с нечим урађено
      shape:
        - S је V
        - S ће бити V
      notes: passive-with(бити) verb-agrees-gender
      forms:
        - оштетити → оштећен, оштећена, оштећено
        - обновити → обновљен
        - открити → откривен
    people-in-general:
      name: Шта људи уопште раде
      shape:
        - P се V
        - људи V O
        - не треба V
      notes: people-in-general-with(се) people-in-general-with(људи) clitic-second
      forms:
        - људи кувају → кува се
        - људи једу → једе се
  sentences:
    what-was-done.1:
      say: S стари=old мост=bridge | Vb је=AUXILIARY@passive-with(је) | V оштећен=damage-verb+PASSIVE | M у=in>by олуји=storm .
      also:
        - S V Vb M / S Vb M V / M Vb (V S) / V Vb (S M)
        - стари је мост оштећен у олуји.
      not: оштећен > оштећена / оштећено @verb-agrees-gender / оштетити @form-needed(PASSIVE)
    what-was-done.2:
      say: T јуче=yesterday | Vb су=AUXILIARY@passive-with(су) | P на=on>at граници=border | V@verb-before-new-subject ухапшена=arrest+PASSIVE@word-agrees-with(ухапшена,два) | S@new-subject-last два=two мушкарца=man .
      also:
        - T Vb (P V S) / S Vb (T P V) / S V Vb (T P) / P Vb (T V S) / V Vb (S T P) / S T Vb (V P)
        - два су мушкарца јуче ухапшена на граници.
        - два су мушкарца ухапшена јуче на граници.
    what-was-done.3:
      say: S библиотека=library | Vb ће=FUTURE | V бити=be+INFINITIVE@passive-with(бити) обновљена=rebuild+PASSIVE | T следеће=next године=year .
      also:
        - S Vb T V / T Vb (S V) / T S Vb V
        - следеће ће године библиотека бити обновљена.
        - библиотека ће бити следеће године обновљена.
      not: бити обновљена > обновљена @word-needed(бити) / бити обновљен @verb-agrees-gender / бити обновила @form-needed(PASSIVE)
    what-was-done.4:
      say: P у=in пећини=cave | Vb је=AUXILIARY@passive-with(је) | V@verb-before-new-subject откривен=discover+PASSIVE | S@new-subject-last редак=rare паук=spider .
      also: S (Vb V) P / V Vb (S P) / S Vb P V / P Vb S V
      not: је откривен > је откривена @verb-agrees-gender / се откривен / има откривен @passive-with(је)
    what-was-done.5:
      say: Vb нисмо=not+AUXILIARY+we | V [ били=be+PAST ] упозорени=warn+PASSIVE@form-needed(PASSIVE) | O на=on>about@verb-takes-preposition(упозорити,на) ризике=risk .
      also: (O Vb) V
      not: упозорени > упозорен @verb-agrees / упозорити / упозоримо @form-needed(PASSIVE)
    people-in-general.1:
      say: P у=in Индији=india | X се=IMPERSONAL>people@people-in-general-with(се) | V кува=cook | M с=with много=many различитих=different зачина=spice .
      also: P V X M / V X (M P) / M X (V P) / P X M V
      not: у Индији се кува > се у Индији кува @clitic-second / у Индији се кувати @form-needed(THIRD_PERSON) / у Индији себе кува @people-in-general-with(се)
    people-in-general.2:
      say: S људи=people@people-in-general-with(људи) | V бацају=waste | O огромне=huge количине=amount хране=food .
      also: (S V O)
    people-in-general.3:
      say: V не=not треба=should+IMPERSONAL>should+one-general@people-in-general-with(не_треба) | Vb веровати=believe+INFINITIVE | O сваком=every наслову=headline+DATIVE .
      also: (V O) Vb
      not: не треба веровати > један не треба веровати @word-not-needed(један) / не треба верује @form-needed(INFINITIVE) / није треба веровати @negation-with(не)
    people-in-general.4:
      say: M како=how | X се=IMPERSONAL>people@people-in-general-with(се) | P овде=here | T обично=normally | V@verb-before-new-subject слави=celebrate | S свадба=wedding ?
      also: M X (P T V S)
    people-in-general.5:
      say: P у=in приморским=coastal селима=village | X се=IMPERSONAL>people@people-in-general-with(се) | M углавном=generally | V једе=eat | O више=more рибе=fish .
      also:
        - P M X V O / M X (P V O) / P (X V) M O / P X M O V / O X (M V) P / M X V O P
        - у приморским се селима углавном једе више рибе.
        - у приморским селима се углавном више једе рибе.
      not: једе > јео / једем / јести @word-never-changes(једе_се)
    story.1:
      say: S људи=people | T ретко=rarely | V читају=read | O Леове=leo+POSSESSIVE озбиљне=serious чланке=article о=about привреди=economy .
    story.2:
      say: T једног_дана=one-day | X се=REFLEXIVE | V пење=climb:пењати_се+he | P на=on дрво=tree | L2 да=so-that | V2 спаси=rescue | O2 папагаја=parrot , | L3 али=but>and | V3 не=not може=can | V3b да=LINKER сиђе=descend .
      clauses: 3=main
    story.3:
      say: S папагај=parrot | V одлеће=fly:одлетати | P кући=home , | L2 а=but:а | O2 Леа=leo+ACCUSATIVE | V2@verb-before-new-subject спасавају=rescue:спасавати | S2@new-subject-last ватрогасци=firefighter .
      clauses: 2=main
    story.4:
      say: T следећег=next јутра=morning | Vb је=AUXILIARY | S његова=his фотографија=photo | V одштампана=print+PASSIVE | P у=in свим=all>every новинама=newspaper .
    story.5:
      say: T после=after десет=ten година=year , | X коначно=finally | V сам=be+i | C позната_личност=celebrity !
  questions:
    - О чему су Леови чланци? | О привреди. | О дивљим животињама. | О познатим људима.
    - Шта се дешава с папагајем? | Одлеће кући. | Хватају га ватрогасци. | Остаје на дрвету.

guessing:
  title: Нагађање
  patterns:
    what-may-be:
      name: Шта је можда тачно
      shape:
        - можда S V
        - S је можда P
      notes: possibility-with(можда) clitic-second
      forms:
        - стићи ћемо → можда ћемо стићи
    must-or-seems:
      name: Шта је сигурно, а шта само делује тако
      shape:
        - мора да S V
        - S делује C
      notes: deduction-with(мора_да) word-never-changes(мора_да) seeming-with(деловати)
      forms:
        - поносни сте → мора да сте поносни
  sentences:
    what-may-be.1:
      say: S кључеви=key | V су=be | X можда=perhaps>may@possibility-with(можда) | P у=in твом=your ранцу=backpack .
      also: X V (S P) / P V X S / S V P X
      not: кључеви су можда > су кључеви можда @clitic-second / кључеви можда @word-needed(су) / кључеви можда бити @verb-agrees
    what-may-be.2:
      say: X@comment-first можда=perhaps>may@possibility-with(можда) | V имате=have+you:ви | O благу=mild инфекцију=infection .
      also: V (X O) / (X O) V
      not: можда имате > можда имати @verb-agrees / могући имате / смете имате @possibility-with(можда)
    what-may-be.3:
      say: T вечерас=tonight | Vb ће=FUTURE | X можда=perhaps>may@possibility-with(можда) | V бити=be+INFINITIVE>exist | S@existing-thing-after-verb мећаве=snowstorm .
      also: X Vb (T V S) / T Vb (X V S) / S Vb X (V T)
    what-may-be.4:
      say: V не=not једите=eat+IMPERATIVE | O те=that печурке=mushroom | L2 јер=because | V2 су=be+they | X2 можда=perhaps>may@possibility-with(можда) | C2 отровне=poisonous .
      also: (V O) L2 (V2 X2) C2 / V O , X2 V2 C2 ~L2
    what-may-be.5:
      say: X@comment-first можда=perhaps>may@possibility-with(можда) | Vb нећемо=not+FUTURE+we | V стићи=reach | P у=to:у луку=harbor | T пре=before заласка_сунца=sunset .
      also: X Vb (V P T) / T X Vb V P / P X Vb V T / Vb X V (P T) / X T Vb V P / X P Vb V T
      not: нећемо стићи > не стићи @future-with(нећемо) / не ћемо стићи @negative-in-verb / нећемо стигли @verb-form-after(нећемо,INFINITIVE)
    must-or-seems.1:
      say: X@comment-first мора=must-deduction@deduction-with(мора_да) да=must-deduction+PART | V сте=be+you:ви | C веома=very поносни=proud | M на=on>of [ своју=your:свој ] ћерку=daughter .
      also: X V M C / M X V C
      not: мора да сте > морате да сте @word-never-changes(мора_да) / мора сте @word-needed(да) / мора да си @form-matches-listener
    must-or-seems.2:
      say: S госпођа_Новак=ms-novak | V делује=seem@seeming-with(деловати) | C задовољна=satisfied | M мојим=my напретком=progress+INSTRUMENTAL .
      also: M S V C / S V M C / S M V C / V S C M
    must-or-seems.3:
      say: X@comment-first мора=must-deduction@deduction-with(мора_да) да=must-deduction+PART | V@verb-before-new-subject постоји=exist | S@existing-thing-after-verb грешка=mistake | P у=in овим=this прорачунима=calculation .
      also: (X P) (V S) / X V P S / X S V P
      not: мора да постоји > мора постоји @word-needed(да) / морају да постоји @word-never-changes(мора_да) / мора да постоје @verb-agrees
    must-or-seems.4:
      say: S цене=price | P у=in овом=this хотелу=hotel | V делују=seem@seeming-with(деловати) | C разумно=reasonable .
      also: (S P) (V C) / S (V C) P / (V C) S P
      not: делују > делује @verb-agrees / се делују @word-not-needed(се) / су делују @word-not-needed(су)
    must-or-seems.5:
      say: S ова=this наруквица=bracelet | V је=be | C веома=very јефтина=cheap , | L2 [ па=so ] | X2 мора=must-deduction@deduction-with(мора_да) да=must-deduction+PART | V2 је=be | C2 лажна=fake .
      clauses: 2=main
      also:
        - ова је наруквица веома јефтина, па мора да је лажна.
        - ова наруквица веома је јефтина, па мора да је лажна.
        - веома је јефтина ова наруквица, па мора да је лажна.
        - C V S , L2 X2 V2 C2
    story.1:
      say: S Сара=sara | V долази=come:долазити | P кући=home | L2 и=and | P2 на=on столу=table | V2 налази=find:налазити | O2 чудан=strange црни=black предмет=object .
      clauses: 2=main
    story.2:
      say: V мисли=think+she | L2 да=that-clause | V2 је=be | S2 то=it | X2 можда=perhaps>may | C2 камен=rock за=for Омаров=omar+POSSESSIVE час=lesson о=about вулканима=volcano .
      clauses: 2=O
    story.3:
      say: S ово=this | X мора_да=must-deduction | V је=be | C старо=old | M милион=million година=year !
    story.4:
      say: S Омар=omar | V делује=seem | C постиђено=embarrassed | L2 и=and | M2 тихо=quietly | V2 ставља=put:стављати | O2 свећицу=candle:свећица | P2 на=on тај=that предмет=object>it .
      clauses: 2=main
    story.5:
      say: S Сара=sara | O га=he | V љуби=kiss:љубити | L2 и=and | M2 храбро=bravely | V2 једе=eat | O2 парче=piece своје=her:свој рођенданске=birthday:рођендански торте=cake .
      clauses: 2=main
  questions:
    - Шта Сара мисли да је тај предмет? | Камен. | Шешир. | Играчка.
    - Шта је тај предмет у ствари? | Торта. | Лампа. | Векна хлеба.

obstacles:
  title: Препреке
  patterns:
    too-or-enough:
      name: Превише или довољно
      shape:
        - S V превише C за M
        - S V довољно C да V
      notes: too-much-with(превише) enough-with(довољно) number-takes-form(довољно,GENITIVE)
      forms:
        - стрпљење → довољно стрпљења
        - пластика → превише пластике
    against-expectation:
      name: Када нешто ипак важи
      shape:
        - иако S V , S V
        - S V иако S V
      notes: although-with(иако) clitic-second
  sentences:
    too-or-enough.1:
      say: S ова=this улица=street | V је=be | C превише=too@too-much-with(превише) уска=narrow | M за=for аутобус=bus .
      also:
        - S V M C / M V (S C) / C V S M
        - ова је улица превише уска за аутобус.
        - ова улица превише је уска за аутобус.
        - превише је уска ова улица за аутобус.
        - ова је улица за аутобус превише уска.
      not: уска за аутобус > узак за аутобус @adjective-agrees / ужа за аутобус @too-much-with(превише) / уска за аутобусу @preposition-takes-case(за,ACCUSATIVE)
    too-or-enough.2:
      say: S нож=knife | V није=be+not | C довољно=enough@enough-with(довољно) оштар=sharp | L2 да=LINKER | V2 исече=cut | O2 ананас=pineapple .
      also:
        - (V S) C L2 (V2 O2)
        - нож није оштар довољно да исече ананас.
      not: довољно оштар да > довољан оштар да @word-never-changes(довољно) / довољно оштар за @verb-linker(да) / довољно оштро да @adjective-agrees
    too-or-enough.3:
      say: V немам=not+have+i | O довољно=enough стрпљења=patience+GENITIVE@number-takes-form(довољно,GENITIVE) | L2 да=LINKER | V2 играм=play | O2 шах=chess .
      also:
        - (V O) L2 (V2 O2) / L2 V2 O2 V O
        - немам стрпљења довољно да играм шах.
      not: стрпљења > стрпљење / стрпљењу / стрпљењем @number-takes-form(довољно,GENITIVE)
    too-or-enough.4:
      say: P у=in океану=ocean | V има=have>exist | S@existing-thing-after-verb превише=too+much@too-much-with(превише) пластике=plastic+GENITIVE .
      also:
        - (P V S)
        - превише има пластике у океану.
        - пластике има превише у океану.
        - пластике у океану има превише.
        - у океану пластике има превише.
      not: пластике > пластика / пластику / пластиком @number-takes-form(превише,GENITIVE)
    too-or-enough.5:
      say: X да=QUESTION | Xb ли=QUESTION | V је=be | S ваш=your:ваш син=son | C довољно=enough@enough-with(довољно) велики=big>old | L2 да=LINKER | V2 путује=travel | M2 сам=alone ?
      also: (X Xb V S / V Xb S / S V) C L2 (V2 M2) ~X ~Xb
    against-expectation.1:
      say: L2 иако=although@although-with(иако) | V2b је=AUXILIARY | S2 стаза=path | V2 била=be+PAST | C2 стрма=steep , | V@verb-first-no-subject стигли=reach | Vb смо=AUXILIARY+we | P до=to:до врха=top .
      also: L2 V2b (S2 V2 C2) , (V Vb P / P Vb V) / (V Vb P / P Vb V) L2 V2b (S2 V2 C2)
      not: иако је стаза била > упркос је стаза била @word-for-this-sense(иако,упркос) / иако стаза била је @clitic-second / иако стаза била @word-needed(је)
    against-expectation.2:
      say: L2 иако=although@although-with(иако) | V2 је=be+she | C2 талентована=talented , | V нема=not+have+she | O много=much самопоуздања=confidence .
      also: (V O) L2 V2 C2 / L2 V2 C2 , O V / L2 C2 , V O ~V2
      not: иако је талентована > иако талентована је / је иако талентована @clitic-second / упркос је талентована @word-for-this-sense(иако,упркос)
    against-expectation.3:
      say: V волим=love+i | O своју=my:свој@own-possessive(свој) професију=profession , | L2 иако=although@although-with(иако) | V2 је=be+it:она | T2 често=often | C2 стресна=stressful .
      also: L2 V2 (T2 C2) , (V O) / (V O) , L2 V2 (T2 C2)
    against-expectation.4:
      say: L2 иако=although@although-with(иако) | X2 се=REFLEXIVE | T2 често=often | V2 свађају=argue+they , | V поштују=respect-verb+they | O једно_друго=each-other .
      also: L2 X2 (T2 V2) , (V O) / (V O) L2 X2 (T2 V2)
      not: иако се често свађају > иако често свађају се @clitic-second / упркос се често свађају @word-for-this-sense(иако,упркос) / иако често свађају @reflexive-verb(се)
    against-expectation.5:
      say: V препознао=recognize | O ме=i+ACCUSATIVE | Vb је=AUXILIARY+he | L2 иако=although@although-with(иако) | V2b сам=AUXILIARY+i | V2 носио=wear | O2 кацигу=helmet .
      also: L2 V2b (V2 O2) , V O Vb / V O Vb L2 V2b O2 V2
    story.1:
      say: S Томов=tom+POSSESSIVE ресторан=restaurant | V је=be | C премали=too+small | M за=for Нинину=nina+POSSESSIVE рођенданску=birthday:рођендански журку=party .
    story.2:
      say: L2 иако=although | V2 има=have+he | O2 довољно=enough хране=food | R2 за=for све=everyone , | V има=have+he | O само=only дванаест=twelve столица=chair .
    story.3:
      say: L2 иако=although | V2 мрзи=hate | O2 гласну=loud музику=music , | S господин_Силва=mr-silva | M великодушно=generously | V нуди=offer:нудити | O своју=his:свој башту=garden .
    story.4:
      say: T у=at:у поноћ=midnight | V су=be | S студенти=student | C превише=too уморни=tired | L2 да=LINKER | V2b би=CONDITIONAL | V2 плесали=dance , | L3 па=so>and | S3 музика=music | V3 престаје=stop:престајати .
      clauses: 3=main
    story.5:
      say: O@fragment-alone само=only још=more:још једну=one песму=song , | X@aside-after-phrase молим_вас=please , | M@left-unsaid и=and мало=a-little гласније=loudly+COMPARATIVE !
  questions:
    - Чега Том нема довољно? | Столица. | Хране. | Тањира.
    - Ко у поноћ жели још музике? | Господин Силва. | Нина. | Студенти.
