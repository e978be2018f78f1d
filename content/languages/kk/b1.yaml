people-and-things:
  title: Адамдар мен заттар
  patterns:
    one-who-does:
      name: Адамды не затты ісі арқылы сипаттау
      shape: O V+атын S …
      notes: relative-before-noun relative-by-verb-form(-атын)
      forms:
        - тұру → тұратын әйел
        - келу → келетін пойыз
        - жөндеу → жөндейтін механик
    thing-acted-on:
      name: Затты оған істелген іс арқылы сипаттау
      shape:
        - S V+ған S C
        - S V+ған O V
      notes: relative-before-noun relative-by-verb-form(-ған)
      forms:
        - Том пісірді → Том пісірген бәліш
        - мен алдым → мен алған кітап
        - сіз айттыңыз → сіз айтқан сөз
  sentences:
    one-who-does.1:
      say: S [ мен=i ] | O2 ескі=old мотоциклдерді=motorcycle+PLURAL+ACCUSATIVE | V2 жөндейтін=repair+PARTICIPLE@relative-by-verb-form(-йтін) | O [ бір=one ] механикті=mechanic+ACCUSATIVE | V танимын=know-person+i .
      clauses: 2=in-O
      also: O2 V2 O S V
      not: жөндейтін > жөндейді / жөндеп @relative-by-verb-form(-йтін) / жөндейтын @vowel-harmony
    one-who-does.2:
      say: P2 жоғарғы_қабатта=upstairs | V2 тұратын=live+PARTICIPLE@relative-by-verb-form(-атын) | S әйел=woman — | C сәулетші=architect .
      clauses: 2=in-S
      not: тұратын әйел > әйел тұратын @relative-before-noun / тұрады әйел / тұру әйел @relative-by-verb-form(-атын)
    one-who-does.3:
      say: P2 аралға=island+to | V2 баратын=go+PARTICIPLE@relative-by-verb-form(-атын) | S паром=ferry | C осы=this:осы | X ма=QUESTION ?
      clauses: 2=in-S
      also: C P2 V2 S X
    one-who-does.4:
      say: E бізге=we+DATIVE | O2 екі=two тілде=language+in | M2 еркін=fluently | V2 сөйлейтін=speak+PARTICIPLE@relative-by-verb-form(-йтін) | S еріктілер=volunteer+PLURAL | V керек=need .
      clauses: 2=in-S
      also: O2 M2 V2 S E V
      not: сөйлейтін > сөйлейді / сөйлеу @relative-by-verb-form(-йтін) / сөйлейтіндер @word-never-changes(сөйлейтін)
    one-who-does.5:
      say: E [ менің=my ] көршілерімнің=neighbor+PLURAL+my+GENITIVE | T2 түні=night бойы=throughout>all | V2 үретін=bark+PARTICIPLE@relative-by-verb-form(-етін) | S күшігі=puppy+their | V бар=exist>have .
      clauses: 2=in-S
    thing-acted-on.1:
      say: S2 Том=tom | V2 пісірген=bake+PARTICIPLE@relative-by-verb-form(-ген) | S бәліш=pie | C [ өте=very ] дәмді=delicious .
      clauses: 2=in-S
      not: пісірген бәліш > бәліш пісірген @relative-before-noun / пісірді бәліш @relative-by-verb-form(-ген) / пісірған бәліш @vowel-harmony
    thing-acted-on.2:
      say: S [ мен=i ] | S2 сіз=you:сіз | V2 жіберген=send+PARTICIPLE@relative-by-verb-form(-ген) | O құжатты=document+ACCUSATIVE | V аша=open+CONVERB | Vb алмай=can:алу+not жатырмын=AUXILIARY+PROGRESSIVE+i .
      clauses: 2=in-O
      also: S2 V2 O S V Vb
      not: жіберген > жібердіңіз / жіберіп @relative-by-verb-form(-ген) / жіберкен @form-by-previous-sound(-ген)
    thing-acted-on.3:
      say: S Сара=sara | S2 Омар=omar | V2 сыйлаған=give:сыйлау+PARTICIPLE@relative-by-verb-form(-ған) | O алқаны=necklace+ACCUSATIVE | V тағып=wear:тағу | Vb жүр=AUXILIARY+PROGRESSIVE .
      clauses: 2=in-O
      also: S2 V2 O S V Vb
    thing-acted-on.4:
      say: S2 біз=we | V2 жұмысқа_алған=hire+PARTICIPLE@relative-by-verb-form(-ған) | S есепші=accountant | C өте=very сенімді=reliable .
      clauses: 2=in-S
      not: жұмысқа_алған есепші > есепші жұмысқа_алған @relative-before-noun / жұмысқа_алдық есепші / жұмысқа_алу есепші @relative-by-verb-form(-ған)
    thing-acted-on.5:
      say: S2 сен=you | V2 сатып_алған=buy+PARTICIPLE@relative-by-verb-form(-ған) | S кәдесыйлар=souvenir+PLURAL | P қайда=where ?
      clauses: 2=in-S
    story.1:
      say: S Мия=mia | T2 өткен=last-previous қыста=winter+in | V2 тоқыған=knit+PARTICIPLE | O қолғабын=glove+her+ACCUSATIVE | V таба=find | Vb алмай=can:алу+not жүр=AUXILIARY+PROGRESSIVE .
      clauses: 2=in-O
    story.2:
      say: S ол=she | O2 бәрін=everything+ACCUSATIVE | V2 байқап=notice жүретін=AUXILIARY+PARTICIPLE | R көршісі=neighbor+her Силва_мырзадан=mr-silva+from | V сұрайды=ask .
      clauses: 2=in-R
    story.3:
      say: S мен=i | O2 жұмсақ=soft әрі=and:әрі жылы=warm нәрселерді=thing+PLURAL+ACCUSATIVE | V2 ұрлайтын=steal+PARTICIPLE | O бір=one ұрыны=thief+ACCUSATIVE | V танимын=know-person+i .
      clauses: 2=in-O
    story.4:
      say: P оның=his жертөлесінде=basement+in | S титтей=tiny үш=three марғау=kitten | Pb қолғаптың=glove+GENITIVE үстінде=on | V ұйықтап=sleep | Vb жатыр=AUXILIARY+PROGRESSIVE .
    story.5:
      say: S Мия=mia | O2 олардың=their енесін=mother:ене+ACCUSATIVE | V2 кешіріп=forgive+CONVERB , | R оған=she+to | O мойынорағыш=scarf та=also:та | V әкеледі=bring .
  questions:
    - Қолғап қайда жатыр? | Жертөледе. | Бақта. | Кереуеттің астында.
    - Мия марғаулардың енесіне не әкеледі? | Мойынорағыш. | Сүт. | Жастық.

arrangements:
  title: Уағдаластық
  patterns:
    real-condition:
      name: Шарт орындалса, не болатынын айту
      shape: егер S V+са , S V
      notes: condition-with(-са) clause-before-main verb-agrees
      forms:
        - бару → барсам, барсаң, барсаңыз, барса, барсақ
        - келу → келсе, келмесе
    exception-or-requirement:
      name: Жалғыз ерекшелікті не талапты атау
      shape:
        - S V+маса , S V+майды
        - S V+са болғаны , S V
      notes: unless-with(-маса) as-long-as-with(-са_болғаны)
      forms:
        - болу → болмаса
        - келу → келмесе
        - таза → таза болса болғаны
  sentences:
    real-condition.1:
      say: L2 [ егер=if ] | T2 ертең=tomorrow | S2 жаңбыр=rain>rain-verb | V2 жауса=rain-verb:жауу+if@condition-with(-са) , | S [ біз=we ] | O пикниктен=picnic+ABLATIVE | V бас_тартамыз=refuse+we>cancel .
      also:
        - (L2 T2 S2) V2 , (S O) V
        - S (L2 T2) S2 V2 , O V
        - S O V , L2 (T2 S2) V2
      not: жауса > жауады / жауу @condition-with(-са) / жаусам @verb-agrees
    real-condition.2:
      say: L2 [ егер=if ] | S2 [ сіз=you:сіз ] | T2 бүгін=today | V2 тіркелсеңіз=register+if+you@condition-with(-се) , | O жеңілдік=discount | V аласыз=get+you .
      also:
        - (L2 S2 T2) V2 , O V
        - L2 T2 V2 , S2 O V
        - O V , L2 (S2 T2) V2
        - S2 O V , L2 T2 V2
      not: тіркелсеңіз > тіркелесіз @condition-with(-се) / тіркелсе @verb-agrees / тіркелсаңыз @vowel-harmony
    real-condition.3:
      say: L2 [ егер=if ] | S2 ауырсыну=pain | V2 күшейсе=grow:күшею+if>become+bad@condition-with(-се) , | R [ маған=i+to ] | T дереу=immediately | V қоңырау_шалыңыз=call+IMPERATIVE+POLITE .
      also:
        - (L2 S2) V2 , (R T) V
        - R , L2 S2 V2 , T V
        - (R T) V , L2 S2 V2
    real-condition.4:
      say: L2 [ егер=if ] | S2 Лео=leo | O2 виза=visa | V2 алса=get+if@condition-with(-са) , | P Үндістанға=india+to | V ұшады=fly .
      also:
        - S2 L2 O2 V2 , P V
        - L2 O2 V2 , S2 P V
        - S2 P V , L2 O2 V2
      not: алса > алады / алу @condition-with(-са) / алсаң @verb-agrees
    real-condition.5:
      say: L2 [ егер=if ] | S2 сандал=sandal | V2 шақ_келмесе=fit+not+if@condition-with(-се) , | O ақшамды=money+my>refund | V қайтарып=refund-verb ала=get | Vb аламын=can:алу+i | X ба=QUESTION ?
      also:
        - S2 L2 V2 , O V Vb X
        - O , L2 S2 V2 , V Vb X
        - O V Vb X , L2 S2 V2
    exception-or-requirement.1:
      say: S2 шұғыл=urgent [ шаруа=matter:шаруа ] | V2 болмаса=be+unless@unless-with(-маса) , | S [ мен=i ] | R [ саған=you+to ] | V қоңырау_шалмаймын=call+not+i .
      also: (S R S2-V2) V
      not: болмаса > болмайды @unless-with(-маса) / болса емес @negative-in-verb / болмесе @vowel-harmony
    exception-or-requirement.2:
      say: M2 абайлап=carefully | V2 жүргізсең=drive+if+you | L2 [ болғаны=as-long-as:болғаны@as-long-as-with(-сең_болғаны) ] , | O [ менің=my ] фургонымды=van+my+ACCUSATIVE | V ала_тұруыңа=borrow+you+DATIVE | Vb болады=may-allowed .
      also:
        - O M2 V2 L2 , V Vb
        - O V Vb , M2 V2 L2
    exception-or-requirement.3:
      say: T2 [ алдын_ала=beforehand>reservation ] | V2 брондамасақ=book-verb+unless+we>reservation+unless@unless-with(-маса) , | E [ бізге=we+DATIVE ] | S үстел=table | V тимейді=get:тию+not .
      also:
        - E T2 V2 , S V
        - (T2 S) V2 , E V
        - T2 V2 , S E V
      not: брондамасақ > брондамаймыз / брондамау @unless-with(-маса) / брондасақ емес @negative-in-verb
    exception-or-requirement.4:
      say: C2 таза=clean | V2 болса=be+if | L2 [ болғаны=as-long-as:болғаны@as-long-as-with(-са_болғаны) ] , | S кез_келген=any хостел=hostel | V жарайды=fine-acceptable .
      also:
        - S V , C2 V2 L2
        - S C2 V2 L2 , V
      not: болса > болады / болу / болып @verb-form-before(болғаны,CONDITIONAL)
    exception-or-requirement.5:
      say: S2 дауыл=storm | V2 болмаса=exist:болу+unless@unless-with(-маса) , | S оркестр=orchestra | P ашық_аспан_астында=outdoors | V ойнайды=play-music .
      also:
        - S , S2 V2 , P V
        - S2 V2 , P S V
    story.1:
      say: T2 сенбі=saturday күні=day | V2 бала_қарасаң=babysit+if+you , | R саған=you+for | O кешкі_ас=dinner | V пісіріп=cook беремін=AUXILIARY+i .
    story.2:
      say: S Нина=nina | V екі_ойлы_болады=hesitate , | L2 өйткені=because | S2 Омардың=omar+GENITIVE>his сұмдық=horrible қырыққабат=cabbage сорпасы=soup | T2 әлі=still | C2 есінде=remember:есінде .
    story.3:
      say: S2 сен=you | V2 көмектеспесең=help+unless+you , | S Сара=sara екеуміз=both:екеуі+we>and+i | O джаз=jazz концертінен=concert+ABLATIVE | V құр_қаламыз=miss-event+we .
    story.4:
      say: V3 тамақ=food пісірмеуге=cook+not+DATIVE | V2 уәде_берсең=promise+if+you | L2 болғаны=as-long-as:болғаны , | V келемін=come+i !
      clauses: 3=O2
    story.5:
      say: T сенбі=saturday күні=day | S Омар=omar | O пиццаға=pizza+DATIVE | V тапсырыс_береді=order , | L2 ал=and:ал | S2 қызы=daughter+his | R2 Нинаға=nina+to | M2 шын_жүректен=warmly | V2 алғыс_айтады=thank .
      clauses: 2=main
  questions:
    - Омар мен Сараның қайда барғысы келеді? | Концертке. | Тойға. | Мейрамханаға.
    - Омар қандай уәде беруі керек? | Тамақ пісірмеуге. | Кешікпеуге. | Ән айтпауға.

what-happened:
  title: Не болды
  patterns:
    background-and-event:
      name: Бір оқиға кезінде не болып жатқанын айту
      shape: S V+п жатқанда , S V+ды
      notes: background-and-event(-п_жатқанда,-ды) clause-before-main
      forms:
        - жазып жатыр → жазып жатқанда
        - ойнап жүр → ойнап жүргенде
        - істеп жатырсыз → істеп жатыр едіңіз
    before-after-doing:
      name: Бір істі екіншісінен бұрын не кейін қою
      shape:
        - O V+мас бұрын , S V
        - O V+ғаннан кейін , S V
      notes: before-with(-мас_бұрын) after-with(-ғаннан_кейін) clause-before-main
      forms:
        - бару → бармас бұрын
        - кету → кетпес бұрын
        - бару → барғаннан кейін
        - кету → кеткеннен кейін
  sentences:
    background-and-event.1:
      say: S2 [ мен=i ] | O2 жейде=shirt | V2 үтіктеп=iron-verb жатқанда=PROGRESSIVE+when-link@background-and-event(жатқанда,шырылдады) , | S телефон=phone | V шырылдады=ring-verb+PAST .
      also: S S2 O2 V2 V
      not: үтіктеп жатқанда > үтіктеу жатқанда @verb-form-before(жатқанда,CONVERB) / жатқанда үтіктеп @helper-after-verb / үтіктеп жатғанда @form-by-previous-sound(-қанда)
    background-and-event.2:
      say: S Нина=nina | O2 теннис=tennis | V2 ойнап=play жүргенде=PROGRESSIVE+while@background-and-event(жүргенде,жарақаттап_алды) | O білегін=wrist+her+ACCUSATIVE | V жарақаттап=hurt-injure алды=AUXILIARY+PAST .
      also:
        - O2 V2 , S O V
        - S O O2 V2 V
    background-and-event.3:
      say: S2 [ біз=we ] | P2 көпірден=bridge+ABLATIVE | V2 өтіп=cross [ бара=AUXILIARY ] жатқанда=PROGRESSIVE+when-link@background-and-event(жатқанда,тоқтап_қалды) , | S қозғалтқыш=engine | V тоқтап=stop қалды=AUXILIARY+PAST .
      also:
        - S S2 P2 V2 V
        - P2 S2 V2 , S V
      not: өтіп > өту / өттік / өтеміз @form-needed(CONVERB)
    background-and-event.4:
      say: S2 бәрі=everyone | V2 ұйықтап=sleep жатқанда=PROGRESSIVE+while@background-and-event(жатқанда,кірді) , | P үйге=house+into | S ұры=burglar | V кірді=enter+PAST .
      also: (S2-V2 S P) V
      not: ұйықтап жатқанда > ұйықтады жатқанда @verb-form-before(жатқанда,CONVERB) / жатқанда ұйықтап @helper-after-verb / ұйықтап жаткенде @vowel-harmony
    background-and-event.5:
      say: O2 жарылысты=explosion+ACCUSATIVE | V2 естігенде=hear+when-link , | S [ сіз=you:сіз ] | O не=what | V істеп=do жатыр=AUXILIARY+PROGRESSIVE едіңіз=PAST+you@background-and-event(жатыр_едіңіз,естігенде) ?
      also: S O2 V2 O V
    before-after-doing.1:
      say: O2 жараны=wound+ACCUSATIVE | V2 ұстамас=touch:ұстау@empty-negative(бұрын) | L2 бұрын=before@before-with(-мас_бұрын) , | O қолыңды=hand+your+ACCUSATIVE | V жу=wash+IMPERATIVE .
      also: O O2 V2 L2 V
      not: ұстамас бұрын > бұрын ұстамас @linker-last / ұстайсың бұрын / ұстап бұрын @before-with(-мас_бұрын)
    before-after-doing.2:
      say: O2 чемоданын=suitcase+her+ACCUSATIVE | V2 босатқаннан=unpack+PARTICIPLE+ABLATIVE | L2 кейін=after@after-with(-қаннан_кейін) | S Мия=mia | M [ біраз=some>short ] | V мызғып=nap алды=AUXILIARY+PAST .
      also: S O2 V2 L2 M V
      not: босатқаннан > босатқан / босатты / босатқанға @postposition-takes-case(кейін,ABLATIVE)
    before-after-doing.3:
      say: S [ мен=i ] | M2 балық_аулауға=fish-verb+DATIVE | V2 бармас=go@empty-negative(бұрын) | L2 бұрын=before@before-with(-мас_бұрын) | T әрқашан=always | O ауа_райы_болжамын=forecast+ACCUSATIVE | V қараймын=check:қарау+i .
      also:
        - (S M2-V2-L2 T) O V
        - (S M2-V2-L2) O T V
        - S O (T M2-V2-L2) V
    before-after-doing.4:
      say: S2 сары_май=butter | V2 ерігеннен=melt+PARTICIPLE+ABLATIVE | L2 кейін=after@after-with(-геннен_кейін) , | O қалған=other:қалған ингредиенттерді=ingredient+PLURAL+ACCUSATIVE | V қос=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: ерігеннен кейін > кейін ерігеннен @linker-last / еріген кейін / ериді кейін @postposition-takes-case(кейін,ABLATIVE)
    before-after-doing.5:
      say: S [ олар=they ] | V2 қол_қоймас=sign@empty-negative(бұрын) | L2 бұрын=before@before-with(-мас_бұрын) | O келісімді=agreement+ACCUSATIVE | V талқылады=discuss+PAST .
      also: (S V2-L2 O) V
    story.1:
      say: S Лео=leo | M2 Миямен=mia+with | P2 әуежайда=airport+at | V2 күтіп=wait отырғанда=PROGRESSIVE+when-link , | O бір=one мәселені=problem+ACCUSATIVE | V байқады=notice+PAST .
    story.2:
      say: P2 үйден=home+from | V2 шықпас=leave:шығу | L2 бұрын=before | O төлқұжатымды=passport+my | P сенімді=reliable>safe жерге=place+to | V қойып=put едім=PAST+i , | L3 бірақ=but | P3@repeat-left-out қайда=where ?
      clauses: 3=main
    story.3:
      say: O2 оның=his барлық=all жүгін=luggage+ACCUSATIVE | V2 ақтарып=search-through шыққаннан=AUXILIARY+ABLATIVE | L2 кейін=after | S Мия=mia | V3 күрсініп=sigh+CONVERB , | V отыра=sit-down кетті=AUXILIARY+PAST .
    story.4:
      say: S2 Лео=leo | O2 такси=taxi | V2 шақырып=call:шақыру жатқанда=PROGRESSIVE+when-link , | S Мия=mia>she | M кенет=suddenly | V сықылықтап=giggle күліп=laugh жіберді=AUXILIARY+PAST .
    story.5:
      say: P екінші=second>other қолыңда=hand+your+in | O не=what | V ұстап=hold | Vb тұрсың=AUXILIARY+PROGRESSIVE+you ?
  questions:
    - Төлқұжат қайда болып шықты? | Леоның қолында. | Леоның жүгінде. | Леоның үйінде.
    - Мия күліп жібергенде, Лео не істеп жатыр еді? | Такси шақырып жатыр еді. | Билет алып жатыр еді. | Чемодан ашып жатыр еді.

goals:
  title: Мақсаттар
  patterns:
    own-purpose:
      name: Істі не үшін істейтініңді айту
      shape: S O V+у үшін V
      notes: purpose-with(үшін) verb-form-before(үшін,INFINITIVE) linker-last
      forms:
        - ашу → ашу үшін
        - көру → көру үшін
    purpose-for-others:
      name: Басқа біреу үшін әрекет ету
      shape:
        - S V+сын деп , S V
        - S V+уы үшін , S V
      notes: purpose-for-other-with(-сын_деп) purpose-for-other-with(-уы_үшін) linker-last
      forms:
        - ұйықтау → ұйықтасын деп
        - есту → естімесін деп
        - мен → түсінуім үшін
        - сіз → құламауыңыз үшін
  sentences:
    own-purpose.1:
      say: S Том=tom | O2 мейрамхана=restaurant | V2 ашу=open+INFINITIVE | L2 үшін=so-that@purpose-with(үшін) | O ақша=money | V жинап=save-money | Vb жүр=AUXILIARY+PROGRESSIVE .
      also: O2 V2 L2 S O V Vb
      not: ашу үшін > үшін ашу @linker-last / ашады үшін / ашып үшін @verb-form-before(үшін,INFINITIVE)
    own-purpose.2:
      say: S [ мен=i ] | O2 күйзелісті=stress+ACCUSATIVE | V2 азайту=reduce+INFINITIVE | L2 үшін=so-that@purpose-with(үшін) | O йогамен=yoga+INSTRUMENTAL | V айналысамын=do:айналысу+i .
      also: (S O2-V2-L2 O) V
      not: азайту > азайтамын / азайтып / азайт @verb-form-before(үшін,INFINITIVE)
    own-purpose.3:
      say: S Нина=nina | O2 шәкіртақы=scholarship | V2 алу=get+INFINITIVE | L2 үшін=so-that@purpose-with(үшін) | M тырысып=hard-adv | V оқып=study | Vb жүр=AUXILIARY+PROGRESSIVE .
      also: O2 V2 L2 S M V Vb
    own-purpose.4:
      say: S [ біз=we ] | O2 күннің_шығуын=sunrise+ACCUSATIVE | V2 көру=watch+INFINITIVE | L2 үшін=so-that@purpose-with(үшін) | P төбеге=hill+to | V шықтық=climb:шығу+PAST+we .
      also: (S O2-V2-L2 P) V
      not: көру үшін > үшін көру @linker-last / көрдік үшін / көріп үшін @verb-form-before(үшін,INFINITIVE)
    own-purpose.5:
      say: O2 төлемді=payment+ACCUSATIVE | V2 растау=confirm+INFINITIVE | L2 үшін=so-that@purpose-with(үшін) | O жасыл=green түймені=button+ACCUSATIVE | V басыңыз=press+IMPERATIVE+POLITE .
      also: O O2 V2 L2 V
    purpose-for-others.1:
      say: S2 [ мен=i ] | O2 бәрін=everything+ACCUSATIVE | V2 аудара=translate алуым=can:алу+i | L2 үшін=so-that@purpose-for-other-with(-уым_үшін) | M баяу=slowly | V сөйлеңіз=speak+IMPERATIVE+POLITE .
      also:
        - O2 S2 V2 L2 M V
        - M V , S2 O2 V2 L2
      not: алуым > аламын / алдым @verb-form-before(үшін,INFINITIVE) / алуы @verb-agrees
    purpose-for-others.2:
      say: S2 Сара=sara | V2 ұйықтасын=sleep+JUSSIVE | L2 деп=so-that:деп@purpose-for-other-with(-сын_деп) , | S Омар=omar | O перделерді=curtain+PLURAL+ACCUSATIVE | V жапты=close+PAST .
      also: (S S2-V2-L2 O) V
      not: ұйықтасын деп > деп ұйықтасын @linker-last / ұйықтау деп / ұйықтап деп @purpose-for-other-with(-сын_деп)
    purpose-for-others.3:
      say: S2 [ сіз=you:сіз ] | V2 құлап=fall қалмауыңыз=AUXILIARY+not+you | L2 үшін=so-that@purpose-for-other-with(-уыңыз_үшін) | S [ мен=i ] | O сатыны=ladder+ACCUSATIVE | V ұстап=hold тұрамын=AUXILIARY+i .
      also: (S2-V2-L2 S O) V
    purpose-for-others.4:
      say: S2 балалар=child+PLURAL | O2 [ бізді=we+ACCUSATIVE ] | V2 естімесін=hear+not+JUSSIVE | L2 деп=so-that:деп@purpose-for-other-with(-сін_деп) , | V сыбырласып=whisper:сыбырласу | Vb отырмыз=AUXILIARY+PROGRESSIVE+we .
      also: O2 S2 V2 L2 , V Vb
      not: естімесін > естімеу / естімей @purpose-for-other-with(-сін_деп) / естісін емес @negative-in-verb
    purpose-for-others.5:
      say: S2 бәрі=everyone | V2 түсінсін=understand+JUSSIVE | L2 деп=so-that:деп@purpose-for-other-with(-сін_деп) , | S [ ол=she ] | O сызба=diagram | V сызды=draw:сызу+PAST .
      also: S S2 V2 L2 O V
    story.1:
      say: S Том=tom | R2 жаңа=new мейрамханасына=restaurant+his+for | O2 жабдық=equipment | V2 сатып_алу=buy+INFINITIVE | L2 үшін=so-that | O фургонын=van+his+ACCUSATIVE | V сатады=sell .
    story.2:
      say: T алғашқы=first:алғашқы кеште=evening+on | P ауданда=neighborhood+in | S жарық=light>electricity | V болмай=exist:болу+not қалады=AUXILIARY .
    story.3:
      say: S2 Том=tom | V2 тамақ=food пісіре=cook алсын=can:алу+JUSSIVE | L2 деп=so-that:деп , | S Силва_мырза=mr-silva | O майшам=candle | V әкеледі=bring .
    story.4:
      say: S көшедегі=street+on жалғыз=only-adj жарық=bright терезе=window | T көп_ұзамай=soon | O қызыққан=curious:қызыққан қалың_жұртты=crowd+ACCUSATIVE | V өзіне=self+to тартады=attract .
    story.5:
      say: T ертеңіне=next:ертеңіне кешке=evening+in | S Том=tom | O шамдарды=light-lamp+PLURAL+ACCUSATIVE | M өзі=self | V өшіреді=turn-off .
  questions:
    - Том несін сатады? | Фургонын. | Плитасын. | Пәтерін.
    - Жұртты мейрамханаға не тартады? | Терезедегі жарық. | Тамақтың иісі. | Арзан баға.

passing-it-on:
  title: Сөзді жеткізу
  patterns:
    reporting-statements:
      name: Біреудің айтқанын жеткізу
      shape:
        - S … V+ғанын айтты
        - S … C екенін айтты
      notes: that-clause-with(-ғанын) that-clause-with(екенін) content-before-verb
      forms:
        - келді → келгенін айтты
        - келеді → келетінін айтты
        - бар → бар екенін айтты
    question-inside:
      name: Сұрақты сөйлемнің ішіне енгізу
      shape:
        - S+ның қайда екенін V
        - S+ның V+ған-мағанын V
      notes: indirect-question-with(екенін) subject-as-owner question-by-alternatives(келген-келмегенін)
      forms:
        - қайда? → қайда екенін
        - қанша тұрады? → қанша тұратынын
        - келді ме? → келген-келмегенін
  sentences:
    reporting-statements.1:
      say: S Сара=sara | M2 [ әбден=completely:әбден ] | V2 қалжырағанын=exhausted:қалжырау+she+that-clause@that-clause-with(-ғанын) | V айтты=say+PAST .
      clauses: 2=O
      also: M2 V2 S V
      not: қалжырағанын > қалжырады @that-clause-with(-ғанын) / қалжырағаны / қалжырағанына @object-case(ACCUSATIVE)
    reporting-statements.2:
      say: S үй_иесі=landlord | R [ маған=i+to ] | P2 жалдау_ақысына=rent-noun+into | S2 электр_қуаты=electricity [ да=also ] | V2 кіретінін=enter+that-clause>include@that-clause-with(-етінін) | V айтты=tell+PAST .
      clauses: 2=O
      also: (S R (P2 S2)-V2) V
      not: кіретінін > кіреді / кіретін @that-clause-with(-етінін) / кіретіні @object-case(ACCUSATIVE)
    reporting-statements.3:
      say: S Нина=nina | M2 жержаңғаққа=peanut+to | C2 аллергиясы_бар=allergic | V2 екенін=be+that-clause@that-clause-with(екенін) | V айтады=say .
      clauses: 2=O
      also: M2 C2 V2 S V
    reporting-statements.4:
      say: S [ сен=you ] | R [ маған=i+to ] | S2 тұздық=sauce | C2 ащы=spicy | X2 емес=not | L2 деп=that-clause+QUOTATIVE@that-clause-with(деп) | V айттың=tell+PAST+you | X@particle-last(ғой) [ ғой=EMPHASIS ] !
      clauses: 2=O
      also: (S R S2-C2-X2-L2) V X
      notes: reported-tense-stays
    reporting-statements.5:
      say: S әуе_компаниясы=airline | S2 рейстің=flight+GENITIVE@subject-as-owner | V2 кешігетінін=late:кешігу+that-clause@that-clause-with(-етінін) | V хабарлады=announce+PAST .
      clauses: 2=O
      also: S2 V2 S V
      not: кешігетінін > кешігеді / кешігетін @that-clause-with(-етінін) / кешігетінімді @subject-as-owner
    question-inside.1:
      say: S2 ең=most жақын=near-adj дәріхананың=pharmacy+GENITIVE | P2 қайда=where | V2 екенін=be+that-clause@indirect-question-with(екенін) | V білесіз=know+you | X бе=QUESTION ?
      clauses: 2=O
      also: V X , S2 P2 V2
      not: қайда екенін > қайда @word-needed(екенін) / екенін қайда @question-word-before-verb / қайда екені @object-case(ACCUSATIVE)
    question-inside.2:
      say: S Мия=mia | S2 жеткізу=delivery | C2 тегін=free-of-charge | X2 бе=QUESTION>whether | L2 деп=QUOTATIVE@indirect-question-with(бе_деп) | V сұрады=ask+PAST .
      clauses: 2=O
      also: S2 C2 X2 L2 (S V)
      not: бе деп > деп бе @quotative-after-quote(деп) / ба деп @vowel-harmony / бе деу @indirect-question-with(бе_деп)
    question-inside.3:
      say: S2 сақтандырудың=insurance+GENITIVE@subject-as-owner | M2 қанша=how-much | V2 тұратыны=cost+that-clause@indirect-question-with(-атыны) | C есімде=remember:есінде+i | X жоқ=not:жоқ .
      clauses: 2=S
    question-inside.4:
      say: S профессор=professor | S2 тәжірибенің=experiment+GENITIVE | M2 неге=why | V2 сәтсіз_аяқталғанын=fail+that-clause@indirect-question-with(-ғанын) | V түсіндірді=explain+PAST .
      clauses: 2=O
      also: (S (S2 M2)-V2) V
      not: сәтсіз_аяқталғанын > сәтсіз_аяқталды / сәтсіз_аяқталған @indirect-question-with(-ғанын) / сәтсіз_аяқталғаны @object-case(ACCUSATIVE)
    question-inside.5:
      say: S2 [ менің=my ] сәлемдемемнің=package+my+GENITIVE | V2 келген-келмегенін=arrive+whether@question-by-alternatives(келген-келмегенін) | V тексере=check | Vb аласыз=can:алу+you | X ба=QUESTION ?
      clauses: 2=O
    story.1:
      say: S Лео=leo | R Томға=tom+to | T2 бүгін_кешке=tonight | S2 атақты=famous мейрамхана=restaurant>food сыншысының=critic+GENITIVE | V2 келетінін=come+that-clause | V айтады=tell .
      clauses: 2=O
    story.2:
      say: S Том=tom | S2 сыншының=critic+GENITIVE | C2 кім=who | V2 екенін=be+that-clause | V білмейді=know+not , | L3 сондықтан=so | S3 әр=every қонақ=guest | O3 тегін=free-of-charge десерт=dessert | V3 алады=get .
      clauses: 2=O 3=main
    story.3:
      say: T түн_ортасында=midnight+at | S Лео=leo | V2 қоңырау_шалып=call+CONVERB , | S3 кеш=evening | M3 жақсы=well | V3 өтті=pass+PAST>go | X3 ме=QUESTION>whether | L3 деп=QUOTATIVE | V сұрайды=ask .
      clauses: 3=O
    story.4:
      say: S бәрі=everyone | C дән_риза=delighted | V болды=be+PAST , | L2 бірақ=but | S2 сыншы=critic | C2 қай=which қонақ=guest | V2 еді=be+PAST ?
      clauses: 2=main
    story.5:
      say: X кешір=sorry:кешір , | O күнін=date+ACCUSATIVE | V шатастырып=confuse-mix-up алыппын=AUXILIARY+EVIDENTIAL+i , | S2 сыншы=critic | T2 ертең=tomorrow | V2 келеді=come екен=EVIDENTIAL .
      clauses: 2=main
  questions:
    - Том әр қонаққа не береді? | Десерт. | Кофе. | Жеңілдік.
    - Лео неге кешірім сұрайды? | Күнін шатастырып алған. | Ақша төлеуді ұмытып кеткен. | Томды оятып жіберген.

at-work:
  title: Жұмыста
  patterns:
    asking-someone-to:
      name: Біреуден өтіну не біреуге тапсыру
      shape:
        - S R+дан O V+уды өтінді
        - S R+ға O V+уды тапсырды
      notes: ask-someone-with(-уды) content-before-verb verb-takes-case(өтіну,ABLATIVE)
      forms:
        - дайындау → дайындауды өтінді
        - келу → келуді сұрады
        - кешікпеу → кешікпеуді тапсырды
    how-long-since:
      name: Қанша уақыттан бері екенін айту
      shape: S T+дан бері V
      notes: since-with(бері) postposition-takes-case(бері,ABLATIVE) present-for-continuing
      forms:
        - алты жыл → алты жылдан бері
        - сейсенбі → сейсенбіден бері
        - жабылу → жабылғалы бері
  sentences:
    asking-someone-to.1:
      say: S Новак_ханым=ms-novak | R Миядан=mia+ABLATIVE | O2 презентация=presentation | V2 дайындауды=prepare+INFINITIVE+ACCUSATIVE@ask-someone-with(-уды) | V өтінді=ask-request+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: дайындауды > дайындайды / дайындап @ask-someone-with(-уды) / дайындауда @object-case(ACCUSATIVE)
    asking-someone-to.2:
      say: S бастығым=boss+my | R [ маған=i+to ] | O2 сайтты=website+ACCUSATIVE | V2 жаңартуды=update+INFINITIVE+ACCUSATIVE@ask-someone-with(-уды) | V тапсырды=tell-instruct+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: жаңартуды > жаңартамын / жаңарт @ask-someone-with(-уды) / жаңартудан @object-case(ACCUSATIVE)
    asking-someone-to.3:
      say: S [ сіз=you:сіз ] | S2 [ менің=i+GENITIVE@subject-as-owner ] | O2 жиналысқа=meeting+DATIVE | V2 қатысқанымды=attend+i+ACCUSATIVE@ask-someone-with(-қанымды) | V қалайсыз=want+you | X ба=QUESTION ?
      clauses: 2=O
      also: (S (S2 O2)-V2) V X
      not: қатысқанымды > қатысамын / қатысқанын @subject-as-owner / қатысқаным @object-case(ACCUSATIVE)
    asking-someone-to.4:
      say: S Омар=omar | R оқушыларына=student:оқушы+PLURAL+his+to | V2 сөзін_бөлмеуді=interrupt+not+INFINITIVE@ask-someone-with(-меуді) | V ескертті=warn+PAST>tell-instruct .
      clauses: 2=O
      also:
        - (S R) V2 V
        - S V2 R V
    asking-someone-to.5:
      say: R олардан=they+ABLATIVE | O2 тауарды=goods+ACCUSATIVE | T2 дүйсенбі=monday күні=day | V2 жеткізуді=deliver+INFINITIVE+ACCUSATIVE@ask-someone-with(-уді) | V сұраңызшы=ask-request:сұрау+IMPERATIVE+please .
      clauses: 2=O
      also: (R (O2 T2)-V2) V
    how-long-since.1:
      say: S Сара=sara | P осы=this:осы емханада=clinic+at | T алты=six жылдан=year+ABLATIVE бері=since>for-duration@since-with(бері) | V жұмыс_істейді=work@present-for-continuing .
      also: (S P T) V
      not: жылдан бері > жылға бері / жылда бері @postposition-takes-case(бері,ABLATIVE) / бері жылдан @word-after-noun(бері)
    how-long-since.2:
      say: S [ сіз=you:сіз ] | T қашаннан=when+ABLATIVE>how-long [ бері=since@since-with(бері) ] | C журналист=journalist | V болып=be істейсіз=work:істеу+you ?
      also:
        - T S C V
        - сіз журналист болып қашаннан бері істейсіз?
    how-long-since.3:
      say: S [ біз=we ] | O [ сіздің=your:сіздің ] шешіміңізді=decision+your+ACCUSATIVE | T сейсенбіден=tuesday+ABLATIVE бері=since@since-with(бері) | V күтіп=wait | Vb отырмыз=AUXILIARY+PROGRESSIVE+we .
      also: (S O T) V Vb
      not: сейсенбіден > сейсенбі / сейсенбіге / сейсенбіде @postposition-takes-case(бері,ABLATIVE)
    how-long-since.4:
      say: S2 зауыт=factory | V2 жабылғалы=close:жабылу+since@since-with(-ғалы) | L2 [ бері=since ] | S [ ол=he ] | C жұмыссыз=unemployed | V [ жүр=walk:жүру>be ] .
      also: S S2 V2 L2 C V
    how-long-since.5:
      say: S [ мен=i ] | O бұл=this нәтижелерді=result+PLURAL+ACCUSATIVE | T үш=three сағаттан=hour+ABLATIVE бері=since>for-duration@since-with(бері) | V талдап=analyze | Vb отырмын=AUXILIARY+PROGRESSIVE+i .
      also: (S O T) V Vb
      not: сағаттан > сағатта / сағатқа @postposition-takes-case(бері,ABLATIVE) / сағаттардан @singular-after-number
    story.1:
      say: S Новак_ханым=ms-novak | R Миядан=mia+ABLATIVE | R2 наубайханаға=bakery+for | O2 логотип=logo | V2 жасауды=design-verb:жасау+INFINITIVE | V өтінеді=ask-request .
      clauses: 2=O
    story.2:
      say: T дүйсенбіден=monday+ABLATIVE бері=since | V сурет_салып=draw | Vb отырмын=AUXILIARY+PROGRESSIVE+i , | L2 ал=and:ал | S2 идеяларымның=idea+PLURAL+my бәрі=all:бәрі>every | C2 түкке_тұрғысыз=useless !
      clauses: 2=main
    story.3:
      say: S Новак_ханым=ms-novak | O он=ten суретті=drawing+ACCUSATIVE | V қабылдамайды=reject , | L2 бірақ=but | O2 қарапайым=plain қоңыр=brown шеңберге=circle+DATIVE | V2 қадала_қарайды=stare .
      clauses: 2=main
    story.4:
      say: O2 мына=this:мына тамаша=magnificent печеньені=cookie+ACCUSATIVE | R2 наубайшыға=baker+to | V2 жібергеніңізді=send+you+ACCUSATIVE | V қалаймын=want+i .
      clauses: 2=O
    story.5:
      say: S Мия=mia | V2 басын_изеп=nod+CONVERB , | O3 із=mark | V3 қалдырған=leave-behind+PARTICIPLE | R кофе=coffee шыныаяғына=cup+to | M іштей=secretly:іштей | V алғыс_айтады=thank .
      clauses: 3=in-R
  questions:
    - Логотип кімге керек? | Наубайшыға. | Дәрігерге. | Шаштаразға.
    - Қоңыр шеңбер неден қалған? | Кофе шыныаяғынан. | Сынған қаламнан. | Шоколадты печеньеден.

then-and-now:
  title: Бұрын және қазір
  patterns:
    past-habits:
      name: Бұрынғы әдеттер туралы айту
      shape:
        - S O V+атын
        - S O V+атын едім
      notes: past-habit-with(-атын) verb-agrees
      forms:
        - бару → баратынмын, баратынсың, баратын, баратынбыз
        - ойнау → ойнайтынмын, ойнамайтынмын
    start-stop-become:
      name: Бастау, тоқтату және өзгеру
      shape:
        - S V+а бастады
        - S V+уды қойды
        - S C болады
      notes: start-stop-with(бастау) start-stop-with(қою) become-with(болу)
      forms:
        - бару → бара бастады
        - жөтелу → жөтелуді қойды
        - дәрігер → дәрігер болды
  sentences:
    past-habits.1:
      say: S [ мен=i ] | T [ бұрын=formerly ] | Tb күн=day сайын=every:сайын | O флейтада=flute+LOCATIVE | V ойнайтынмын=play-music+PAST+HABITUAL+i@past-habit-with(-йтын) .
      also:
        - (S T) (Tb O) V
        - T Tb S O V
      not: ойнайтынмын > ойнаймын @tense-matches-time / ойнайтынсың @verb-agrees / ойнайтінмін @vowel-harmony
    past-habits.2:
      say: S Силва_мырза=mr-silva | T [ бұрын=formerly ] | O кеме=ship қозғалтқыштарын=engine+PLURAL+ACCUSATIVE | V жобалайтын=design-verb+PAST+HABITUAL@past-habit-with(-йтын) [ еді=AUXILIARY+PAST ] .
      also: (S T O) V
    past-habits.3:
      say: S [ біз=we ] | T [ бұрын=formerly ] | P сарқыраманың=waterfall+GENITIVE жанында=near | V шомылатынбыз=swim:шомылу+PAST+HABITUAL+we@past-habit-with(-атын) .
      also: (S T P) V
      not: шомылатынбыз > шомыламыз @tense-matches-time / шомылатынмын / шомылатынсыз @verb-agrees
    past-habits.4:
      say: S [ сіз=you:сіз ] | T [ бұрын=formerly ] | O ашықхат=postcard | V жинайтын=collect+HABITUAL@past-habit-with(-йтын) | X@question-particle-after-focus(ба) ба=QUESTION | Vb едіңіз=AUXILIARY+PAST+you ?
      also: T S O V X Vb
    past-habits.5:
      say: S [ менің=my ] ата-анам=parent+my | T [ бұрын=formerly ] | O есікті=door+ACCUSATIVE | V құлыптамайтын=lock+not+PAST+HABITUAL@past-habit-with(-йтын) .
      also: (S T O) V
      not: құлыптамайтын > құлыптамайды @tense-matches-time / құлыптамайтынмын @verb-agrees / құлыптамейтін @vowel-harmony
    start-stop-become.1:
      say: S Мия=mia | P спортзалға=gym+to | V бара=go+CONVERB | Vb бастады=start+PAST@start-stop-with(бастау) .
      also: P S V Vb
      not: бара бастады > барады бастады / барған бастады @verb-form-before(бастау,CONVERB) / бастады бара @helper-after-verb
    start-stop-become.2:
      say: S қыздарың=daughter+your | T түнде=night+at | O жөтелуін=cough+VERBAL_NOUN+ACCUSATIVE | V қойды=stop-doing+PAST@start-stop-with(қою) | X ма=QUESTION ?
      also: T S O V X
      not: жөтелуін > жөтеледі / жөтелуге / жөтелуде @verb-takes-case(қою,ACCUSATIVE)
    start-stop-become.3:
      say: E Нинаның=nina+GENITIVE | T оқу_бітіргеннен=graduation+ABLATIVE кейін=after | C зерттеуші=researcher | V болғысы=become+OPTATIVE@become-with(болу) | Vb келеді=come>want .
      also: T E C V Vb
    start-stop-become.4:
      say: S [ мен=i ] | O қырынуды=shave+VERBAL_NOUN+ACCUSATIVE | V қойдым=stop-doing+PAST+i@start-stop-with(қою) , | L2 өйткені=because | O2 сақал=beard | V2 өсіргім=grow:өсіру+OPTATIVE+i | V2b келді=come+PAST>want .
      not: қырынуды > қырынамын / қырынуда / қырынуға @verb-takes-case(қою,ACCUSATIVE)
    start-stop-become.5:
      say: P бұл=this аймақта=region+in | S климат=climate | C құрғақ=dry | V болып=become@become-with(болу) | Vb барады=AUXILIARY+PROGRESSIVE .
      also: S P C V Vb
    story.1:
      say: S Силва_мырза=mr-silva | T бұрын=formerly | M әйелімен=wife+his+with | P субұрқақтың=fountain+GENITIVE қасында=next-to | V билейтін=dance+PAST+HABITUAL .
    story.2:
      say: S2 әйелі=wife+his>she | V2 қайтыс_болғаннан=die+ABLATIVE | L2 кейін=after | S ол=he | P3 ол_жаққа=there:ол_жаққа | O3 баруды=go+VERBAL_NOUN | V3 қойып=stop-doing+CONVERB , | V жалғызсырай=lonely:жалғызсырау бастады=start+PAST>become .
    story.3:
      say: T бір=one жексенбіде=sunday+on | S Омар=omar | O2 оны=he+ACCUSATIVE | P2 сонда=there | V2 апарып=take-somewhere+CONVERB , | O әйелінің=wife+his>her сүйікті=favorite әнін=song+ACCUSATIVE | V ойнай=play-music | Vb бастайды=start .
    story.4:
      say: S Омардың=omar+GENITIVE кішкентай=small қызы=daughter | O Силва_мырзаның=mr-silva+GENITIVE қолынан=hand+ABLATIVE | V ұстай_алады=grab | L да=and:да , | S2 екеуі=both:екеуі>they | V2 билейді=dance .
      clauses: 2=main
    story.5:
      say: S әйелім=wife+my де=also:де | O аяғымды=foot+my+ACCUSATIVE | V басып=step-verb кететін=AUXILIARY+PAST+HABITUAL !
  questions:
    - Силва мырза бұрын әйелімен қайда билейтін? | Субұрқақтың қасында. | Көпірдің үстінде. | Өз бағында.
    - Қазір Силва мырзамен кім билейді? | Омардың қызы. | Омардың әйелі. | Омардың анасы.

the-news:
  title: Жаңалықтар
  patterns:
    what-was-done:
      name: Бір нәрсеге не істелгенін айту
      shape: S V+ылды
      notes: passive-with(-ыл) subject-case(NOMINATIVE)
      forms:
        - табу → табылды
        - ескерту → ескертілді
        - салу → салынды
    people-in-general:
      name: Жұрттың әдетте не істейтінін айту
      shape:
        - P O V+ады
        - адамдар O V+ады
        - O V+уға болмайды
      notes: people-in-general-with(-ады) people-in-general-with(адамдар) present-for-habit
      forms:
        - мұнда қалай тойлайды?
        - сену → сенуге болмайды
  sentences:
    what-was-done.1:
      say: S ескі=old көпір=bridge | M дауылдан=storm+ABLATIVE | V зақымдалды=damage-verb+PASSIVE+PAST@passive-with(-л) .
      also: M S V
      not: зақымдалды > зақымдады @passive-with(-л) / зақымдалдым @verb-agrees / зақымдалді @vowel-harmony
    what-was-done.2:
      say: T кеше=yesterday | P шекарада=border+at | S екі=two ер_адам=man | V тұтқындалды=arrest+PASSIVE+PAST@passive-with(-л) .
      also: (T P S) V
    what-was-done.3:
      say: S кітапхана=library | T келесі=next жылы=year | V қайта_салынады=rebuild+PASSIVE+FUTURE@passive-with(-ын) .
      also: T S V
      not: қайта_салынады > қайта_салады @passive-with(-ын) / қайта_салылады @form-by-previous-sound(-ын) / қайта_салынамын @verb-agrees
    what-was-done.4:
      say: P үңгірден=cave+from | S сирек=rare [ кездесетін=meet+PARTICIPLE ] өрмекші=spider | V табылды=discover+PASSIVE+PAST@passive-with(-ыл) .
      also: S P V
      not: өрмекші табылды > өрмекшіні табылды / өрмекшінің табылды @subject-case(NOMINATIVE) / өрмекші табілді @vowel-harmony
    what-was-done.5:
      say: R бізге=we+DATIVE | M қауіптер=risk+PLURAL туралы=about | V ескертілмеді=warn+PASSIVE+not+PAST@passive-with(-іл) .
      also: M R V
    people-in-general.1:
      say: P Үндістанда=india+in | O тамақты=food+ACCUSATIVE>cook | M [ көптеген=many:көптеген ] әртүрлі=different дәмдеуішпен=spice+with | V пісіреді=cook@people-in-general-with(-еді) .
      also: (P O M) V
      not: пісіреді > пісіру / пісіріп @people-in-general-with(-еді) / пісірады @vowel-harmony
    people-in-general.2:
      say: S адамдар=people@people-in-general-with(адамдар) | O орасан=huge көп=much>amount тамақты=food+ACCUSATIVE | V ысырап_етеді=waste .
      also:
        - O S V
        - адамдар тамақты орасан көп ысырап етеді.
      not: адамдар > адамдарды / адамдардың / адамдарға @subject-case(NOMINATIVE)
    people-in-general.3:
      say: O кез_келген=any>every жаңалық=news тақырыбына=headline+DATIVE | V сенуге=believe+INFINITIVE+DATIVE | Vb болмайды=may-allowed+not>should+not@people-in-general-with(-уге_болмайды) .
      not: сенуге > сенеді / сенуді / сенуде @people-in-general-with(-уге_болмайды)
    people-in-general.4:
      say: P мұнда=here:мұнда | O үйлену_тойын=wedding+ACCUSATIVE | T әдетте=normally | M қалай=how | V тойлайды=celebrate@people-in-general-with(-йды) ?
      also:
        - (P O T) M V
        - (P T) M O V
    people-in-general.5:
      say: P теңіз_жағасындағы=coastal ауылдарда=village+PLURAL+in | S [ адамдар=people@people-in-general-with(адамдар) ] | T әдетте=generally:әдетте | O балықты=fish+ACCUSATIVE | M көбірек=more | V жейді=eat .
      also:
        - (P S T) (O M) V
        - (P S) O T M V
    story.1:
      say: S адамдар=people | O Леоның=leo+GENITIVE экономика=economy туралы=about салмақты=serious:салмақты мақалаларын=article+PLURAL+ACCUSATIVE | T сирек=rarely | V оқиды=read .
    story.2:
      say: T бір_күні=one-day | S ол=he | O2 тотықұсты=parrot+ACCUSATIVE | V2 құтқару=rescue+INFINITIVE | L2 үшін=so-that | P3 ағашқа=tree+to | V3 шығып=climb:шығу+CONVERB , | V түсе=descend | Vb алмай=can:алу+not қалады=AUXILIARY .
      clauses: 2=under-3
    story.3:
      say: S тотықұс=parrot | P үйіне=home+to | V ұшып=fly кетеді=AUXILIARY , | L2 ал=but:ал | O2 Леоны=leo+ACCUSATIVE | S2 өрт_сөндірушілер=firefighter+PLURAL | V2 құтқарады=rescue .
      clauses: 2=main
    story.4:
      say: T ертеңіне=next:ертеңіне таңертең=morning:таңертең | S оның=his фотосуреті=photo | P барлық=all>every газетке=newspaper+in | V басылады=print:басу+PASSIVE .
    story.5:
      say: T он=ten жылдан=year+ABLATIVE кейін=after | Tb ақыры=finally | C танымал_адам=celebrity | V болдым=be+PAST+i !
  questions:
    - Леоның мақалалары не туралы? | Экономика туралы. | Жабайы аңдар туралы. | Атақты адамдар туралы.
    - Тотықұсқа не болады? | Үйіне ұшып кетеді. | Оны өрт сөндірушілер ұстап алады. | Ағашта қалып қояды.

guessing:
  title: Болжау
  patterns:
    what-may-be:
      name: Не болуы мүмкін екенін айту
      shape: S V+уы мүмкін
      notes: possibility-with(мүмкін) person-ending-on(болуы) word-never-changes(мүмкін)
      forms:
        - ол болуы мүмкін
        - мен келуім мүмкін
        - біз жетпеуіміз мүмкін
    must-or-seems:
      name: Топшылау мен әсерді айту
      shape:
        - S C болуы керек
        - S C шығар
        - S C сияқты
      notes: deduction-with(болуы_керек) deduction-with(шығар) seeming-with(сияқты)
      forms:
        - риза → риза сияқты
        - жасанды → жасанды болуы керек
        - білесіз → білетін шығарсыз
  sentences:
    what-may-be.1:
      say: S кілттер=key+PLURAL | P [ сенің=your ] рюкзагыңда=backpack+your+in | V болуы=be+INFINITIVE | Vb мүмкін=may@possibility-with(мүмкін) .
      also:
        - Vb , S P ~V
        - S , Vb , P ~V
      not: болуы мүмкін > болып мүмкін @verb-form-before(мүмкін,INFINITIVE) / болуым мүмкін @verb-agrees / мүмкін болуы @word-before-word(болуы,мүмкін)
    what-may-be.2:
      say: E сізде=you:сіз+LOCATIVE | S жеңіл=mild инфекция=infection | V болуы=be+INFINITIVE>have | Vb мүмкін=may@possibility-with(мүмкін) .
      also:
        - S E V Vb
        - Vb , E S ~V
      not: болуы мүмкін > болып мүмкін @verb-form-before(мүмкін,INFINITIVE) / болуыңыз мүмкін @verb-agrees / болуы мүмкінсіз @word-never-changes(мүмкін)
    what-may-be.3:
      say: T бүгін=today>tonight түнде=night+at>tonight | S боран=snowstorm | V болуы=exist:болу+INFINITIVE | Vb мүмкін=may@possibility-with(мүмкін) .
      also: S T V Vb
    what-may-be.4:
      say: O анау=that саңырауқұлақтарды=mushroom+PLURAL+ACCUSATIVE | V жемеңдер=eat+not+IMPERATIVE , | L2 [ өйткені=because ] | S2 [ олар=they ] | C2 улы=poisonous | V2 болуы=be | V2b мүмкін=may@possibility-with(мүмкін) .
    what-may-be.5:
      say: S [ біз=we ] | T күн_батқанша=sunset:күн_бату+before | P айлаққа=harbor+to | V жетпеуіміз=reach+not+we | Vb мүмкін=may@possibility-with(мүмкін) .
      also: (S T P) V Vb
      not: жетпеуіміз > жетпеуі / жетпеуің @verb-agrees / жетуіміз емес @negative-in-verb
    must-or-seems.1:
      say: S [ сіз=you:сіз ] | O қызыңызбен=daughter+your+INSTRUMENTAL | M қатты=very:қатты | V мақтанатын=proud | Vb шығарсыз=must-deduction:шығар+you@deduction-with(шығар) .
      also: (O S M / S M O) V Vb
      not: мақтанатын шығарсыз > мақтанасыз шығарсыз / мақтану шығарсыз @verb-form-before(шығар,PARTICIPLE) / мақтанатын шығармын @verb-agrees
    must-or-seems.2:
      say: S Новак_ханым=ms-novak | M [ менің=my ] жетістігіме=progress+my+DATIVE | C риза=satisfied | V сияқты=seem:сияқты@seeming-with(сияқты) .
      also: M S C V
      not: риза сияқты > сияқты риза @word-before-word(риза,сияқты) / риза сияқтымын / риза сияқтысың @word-agrees-with(сияқты,Новак_ханым)
    must-or-seems.3:
      say: P бұл=this есептерде=calculation+PLURAL+in | S [ бір=one ] қате=mistake | V болуы=exist:болу+INFINITIVE | Vb керек=must-deduction:керек@deduction-with(болуы_керек) .
      also: S P V Vb
    must-or-seems.4:
      say: S бұл=this қонақүйдегі=hotel+at бағалар=price+PLURAL | C қолайлы=reasonable | V сияқты=seem:сияқты@seeming-with(сияқты) .
    must-or-seems.5:
      say: S бұл=this білезік=bracelet | C өте=very арзан=cheap , | L2 [ демек=so:демек ] , | S2 [ ол=it ] | C2 жасанды=fake | V2 болуы=be | V2b керек=must-deduction:керек@deduction-with(болуы_керек) .
      clauses: 2=main
      not: болуы керек > болып керек @verb-form-before(керек,INFINITIVE) / болуым керек @verb-agrees / керек болуы @word-before-word(болуы,керек)
    story.1:
      say: S Сара=sara | P2 үйге=home+to | V2 келіп=come+CONVERB , | P үстелдің=table+GENITIVE үстінен=on+from | O біртүрлі=strange қара=black затты=object+ACCUSATIVE | V көреді=see>find .
    story.2:
      say: S ол=she | S2 бұл=this>it | C2 Омардың=omar+GENITIVE жанартау=volcano туралы=about сабағына=lesson+DATIVE арналған=for:арналған тас=rock | V2 болуы=be | V2b мүмкін=may | L2 деп=that-clause+QUOTATIVE | V ойлайды=think .
      clauses: 2=O
    story.3:
      say: S мұның=this+GENITIVE жасы=year:жас>old | C миллион=million жыл=year | V болуы=be | Vb керек=must-deduction:керек !
    story.4:
      say: S Омар=omar | C ұялған=embarrassed | V сияқты=seem:сияқты , | S2 ол=he | P2 оның=it+GENITIVE үстіне=on | M2 үнсіз=quietly:үнсіз | O2 майшам=candle | V2 қояды=put .
      clauses: 2=main
    story.5:
      say: S Сара=sara | O2 оны=he+ACCUSATIVE | V2 сүйіп=kiss+CONVERB , | O туған_күн=birthday тортының=cake+GENITIVE бір=one тілімін=piece+ACCUSATIVE | M батылдықпен=bravely:батылдықпен | V жейді=eat .
  questions:
    - Сара бұл затты не деп ойлайды? | Тас. | Қалпақ. | Ойыншық.
    - Шын мәнінде бұл не? | Торт. | Шам. | Бөлке нан.

obstacles:
  title: Кедергілер
  patterns:
    too-or-enough:
      name: Шамадан артық не жеткілікті екенін айту
      shape:
        - S M үшін тым C
        - S V+атындай C
      notes: too-much-with(тым) enough-with(-атындай) enough-with(жету)
      forms:
        - тар → тым тар
        - кесу → кесетіндей өткір
        - уақытым жетеді, уақытым жетпейді
    against-expectation:
      name: Күткенге қайшы жайтты айту
      shape: S V+са да , S V
      notes: although-with(-са_да) verb-form-before(да,CONDITIONAL) clause-before-main
      forms:
        - болу → болса да
        - келу → келсе де
        - мен білемін → білсем де
  sentences:
    too-or-enough.1:
      say: S бұл=this көше=street | M автобус=bus үшін=for | C тым=too@too-much-with(тым) тар=narrow .
      also: M S C
      not: үшін тым тар > үшін тар тым @word-before-word(тым,тар) / тым тар үшін @word-after-noun(үшін) / үшін тым тарды @word-never-changes(тар)
    too-or-enough.2:
      say: S пышақ=knife | O2 ананас=pineapple | V2 кесетіндей=cut+enough@enough-with(-етіндей) | C өткір=sharp | X емес=not .
      also: O2 V2 S C X
      not: кесетіндей > кеседі / кесіп @enough-with(-етіндей) / кесетіндай @vowel-harmony
    too-or-enough.3:
      say: O2 шахмат=chess | V2 ойнауға=play+INFINITIVE+DATIVE | S [ менің=my>i ] шыдамым=patience+my | V жетпейді=suffice+not>have+enough+not@enough-with(жету) .
      also:
        - S O2 V2 V
        - менің шахмат ойнауға шыдамым жетпейді.
      not: ойнауға > ойнауды / ойнаудан / ойнаймын @verb-takes-case(жету,DATIVE)
    too-or-enough.4:
      say: P мұхитта=ocean+in | S пластик=plastic | C тым=too@too-much-with(тым) көп=much .
      also: (S P C / P C S)
    too-or-enough.5:
      say: S ұлыңыз=son+your | M2 жалғыз=alone | V2 саяхаттайтындай=travel+enough@enough-with(-йтындай) | V есейді=grow-up:есею+PAST>old | X ме=QUESTION ?
      also: M2 V2 S V X
    against-expectation.1:
      say: S2 соқпақ=path | C2 тік=steep | V2 болса=be+CONDITIONAL | L2 да=although:да@although-with(-са_да) , | S [ біз=we ] | P шыңға=top+to | V жеттік=reach+PAST+we .
      also:
        - S , S2 C2 V2 L2 , P V
        - S2 C2 V2 L2 , P S V
      not: болса да > да болса @linker-last / болса де @vowel-harmony / болу да @verb-form-before(да,CONDITIONAL)
    against-expectation.2:
      say: S [ ол=she ] | C2 дарынды=talented | V2 болса=be+CONDITIONAL | L2 да=although:да@although-with(-са_да) , | M өзіне=self+DATIVE | Mb онша=much:онша | C сенімді=certain>confidence | X емес=not .
      also: (S C2 V2 L2 , / C2 V2 L2 , S) (M Mb) C X
    against-expectation.3:
      say: T2 жиі=often | V2 жүйкеге_салмақ_салса=stressful+CONDITIONAL | L2 да=although:да@although-with(-са_да) , | S [ мен=i ] | O мамандығымды=profession+my+ACCUSATIVE | V жақсы_көремін=love+i .
      also: (S O T2-V2-L2) V
    against-expectation.4:
      say: S2 [ олар=they ] | T2 жиі=often | V2 ұрсысса=argue+CONDITIONAL | L2 да=although:да@although-with(-са_да) , | O бір-бірін=each-other+ACCUSATIVE | V сыйлайды=respect-verb .
      also:
        - T2 V2 L2 , S2 O V
        - S2 O , T2 V2 L2 , V
      not: ұрсысса да > да ұрсысса @linker-last / ұрсысса де @vowel-harmony / ұрсыссам да @verb-agrees
    against-expectation.5:
      say: O2 шлем=helmet | V2 киіп=wear жүрсем=AUXILIARY+CONDITIONAL+i | L2 де=although:да@although-with(-сем_де) , | S [ ол=he ] | O мені=i+ACCUSATIVE | V таныды=recognize+PAST .
      also: (S O O2-V2-L2) V
      not: жүрсем де > жүрсем да @vowel-harmony / жүру де @verb-form-before(де,CONDITIONAL) / де жүрсем @linker-last
    story.1:
      say: S Томның=tom+GENITIVE мейрамханасы=restaurant | M Нинаның=nina+GENITIVE туған_күн=birthday кеші=party үшін=for | C тым=too кішкентай=small .
    story.2:
      say: S2 тамақ=food | R2 бәріне=everyone+for | V2 жетсе=suffice+CONDITIONAL>enough+have | L2 де=although:да , | E Томда=tom+LOCATIVE>he | S он_екі=twelve ғана=only:ғана орындық=chair | V бар=exist>have .
    story.3:
      say: S Силва_мырза=mr-silva | O2 қатты=loud музыканы=music+ACCUSATIVE | V2 жек_көрсе=hate+CONDITIONAL | L2 де=although:да , | M жомарттықпен=generously | O өз=own бағын=garden+his+ACCUSATIVE | V ұсынады=offer .
    story.4:
      say: T түн_ортасында=midnight+at | S студенттер=student+PLURAL | V2 билей=dance алмайтындай=can:алу+not>too | V шаршайды=tired:шаршау | L да=and:да , | S3 музыка=music | V3 тоқтайды=stop .
      clauses: 3=main
    story.5:
      say: O тағы=more:тағы бір=one ғана=only:ғана ән=song | V қойыңызшы=put+IMPERATIVE+please , | M2 сәл=a-little:сәл қаттырақ=loudly+COMPARATIVE | V2 болсын=be+JUSSIVE !
      clauses: 2=main
  questions:
    - Томға не жетпейді? | Орындық. | Тамақ. | Тәрелке.
    - Түн ортасында кім тағы музыка сұрайды? | Силва мырза. | Нина. | Студенттер.
