first-sentences:
  title: Алғашқы сөйлемдер
  patterns:
    who-does-what:
      name: Кім не істейді
      shape: S O V
      notes: verb-last object-before-verb verb-agrees
      forms:
        - мен → ішемін
        - сен → ішесің
        - сіз → ішесіз
        - біз → ішеміз
        - ол, олар → ішеді
    who-someone-is:
      name: Біреудің кім екенін айту
      shape:
        - S — C
        - S C+мын
      notes: no-verb-be complement-after-subject vowel-harmony
      forms:
        - мен → дәрігермін, студентпін
        - сен → дәрігерсің
        - сіз → дәрігерсіз
        - біз → дәрігерміз
        - ол → дәрігер
  sentences:
    who-does-what.1:
      say: S Мия=mia | O шай=tea | V ішеді=drink@verb-agrees .
      not: шай ішеді > ішеді шай @verb-last / шай ішемін / шай ішу @verb-agrees
    who-does-what.2:
      say: S [ мен=i ] | M ағылшынша=english:ағылшынша | V сөйлеймін=speak+i@verb-agrees .
      not: сөйлеймін > сөйлейді / сөйлейсің / сөйлеу @verb-agrees
    who-does-what.3:
      say: E бізге=we+DATIVE@experiencer-case(DATIVE) | S такси=taxi | V керек=need .
      also: S E V
      not: бізге > біз / бізді / бізбен @experiencer-case(DATIVE)
    who-does-what.4:
      say: S Омар=omar | O нан=bread | V сатып_алады=buy@verb-agrees .
      not: нан сатып_алады > сатып_алады нан @verb-last / нан сатып_аламын / нан сатып_алу @verb-agrees
    who-does-what.5:
      say: S балалар=child+PLURAL | O алма=apple | V жейді=eat@verb-agrees .
      not: алма жейді > жейді алма @verb-last / алма жейміз / алма жеу @verb-agrees
    who-someone-is.1:
      say: S Сара=sara — | C дәрігер=doctor .
      not: дәрігер > дәрігермін / дәрігерсің @word-agrees-with(дәрігер,Сара) / дәрігер бар @word-not-needed(бар)
      notes: no-verb-be
    who-someone-is.2:
      say: S [ мен=i ] | C студентпін=student+be+i@person-ending-on(студент) .
      not: студентпін > студентсің / студентпіз @word-agrees-with(студентпін,мен) / студентмін @form-by-previous-sound(-пін)
    who-someone-is.3:
      say: S ол=he — | C мұғалім=teacher .
      not: мұғалім > мұғаліммін / мұғалімсіз @word-agrees-with(мұғалім,ол) / мұғалім бар @word-not-needed(бар)
      notes: no-verb-be
    who-someone-is.4:
      say: S [ біз=we ] | C көршіміз=neighbor+be+we@person-ending-on(көрші) .
      not: көршіміз > көршімін / көршісің @word-agrees-with(көршіміз,біз) / көршімыз @vowel-harmony
    who-someone-is.5:
      say: S [ сен=you ] | C суретшісің=artist+be+you@person-ending-on(суретші) !
      not: суретшісің > суретшімін / суретшісіз @word-agrees-with(суретшісің,сен) / суретшісың @vowel-harmony
    story.1:
      say: S Том=tom мен=and:мен Мия=mia — | C көрші=neighbor .
    story.2:
      say: S Том=tom | O балық=fish | V пісіреді=cook .
    story.3:
      say: S Мия=mia | O терезені=window+ACCUSATIVE | V ашады=open .
    story.4:
      say: S бір=one мысық=cat | O балықты=fish+ACCUSATIVE | V ұрлап=steal кетеді=AUXILIARY@compound-verb-nuance(кету) !
    story.5:
      say: S Том=tom мен=and:мен Мия=mia | V күледі=laugh .
    story.6:
      say: S олар=they | O нан=bread | V жейді=eat .
    story.7:
      say: T енді=now:енді | S олар=they — | C дос=friend .
  questions:
    - Терезені кім ашады? | Мия. | Том. | Мысық.
    - Том мен Мия не жейді? | Нан. | Балық. | Алма.

daily-life:
  title: Күнделікті өмір
  patterns:
    saying-when:
      name: Уақытты айту
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-first present-for-habit
      forms:
        - таңертең, бүгін
        - түн → түнде
        - сағат тоғыз → сағат тоғызда
        - жексенбі → жексенбі сайын
    saying-where:
      name: Орынды айту
      shape:
        - S P+да V
        - S P+да
      notes: location-case(LOCATIVE) place-before-verb position-noun(үстінде)
      forms:
        - аурухана → ауруханада
        - үй → үйде
        - мектеп → мектепте
        - үстел → үстелдің үстінде
  sentences:
    saying-when.1:
      say: S Нина=nina | T таңертең=morning:таңертең | V жүгіреді=run@present-for-habit .
      also: T S V
      not: таңертең жүгіреді > жүгіреді таңертең @verb-last / таңертең жүгіремін / таңертең жүгіру @verb-agrees
    saying-when.2:
      say: S [ мен=i ] | T бүгін=today | V жұмыс_істеймін=work+i .
      also: T S V
    saying-when.3:
      say: S банк=bank | T [ сағат=oclock ] тоғызда=nine+at@time-case(LOCATIVE) | V ашылады=open:ашылу .
      also: T S V
      not: сағат тоғызда > сағат тоғыз / сағат тоғызды / сағатта тоғыз @time-case(LOCATIVE)
    saying-when.4:
      say: S [ біз=we ] | T жексенбі=sunday сайын=every:сайын@word-after-noun(сайын) | O футбол=soccer | V ойнаймыз=play+we .
      also: T S O V
      not: жексенбі сайын > сайын жексенбі @word-after-noun(сайын) / жексенбіге сайын / жексенбіде сайын @postposition-takes-case(сайын,NOMINATIVE)
    saying-when.5:
      say: S [ ол=he ] | T түнде=night+at@time-case(LOCATIVE) | V жазады=write .
      also: T S V
      not: түнде > түн / түнге @time-case(LOCATIVE) / түнда @vowel-harmony
    saying-where.1:
      say: S Сара=sara | P ауруханада=hospital+at@location-case(LOCATIVE) | V жұмыс_істейді=work .
      also: P S V
      not: ауруханада > аурухана / аурухананы @location-case(LOCATIVE) / ауруханаде @vowel-harmony
    saying-where.2:
      say: S [ мен=i ] | P өзеннің=river+GENITIVE жанында=near@position-noun(жанында) | V тұрамын=live+i .
      also: P S V
      not: өзеннің жанында > жанында өзеннің @word-after-noun(жанында) / өзеннің жаны @location-case(LOCATIVE) / өзенге жанында @postposition-takes-case(жанында,GENITIVE)
    saying-where.3:
      say: S кілттер=key+PLURAL | P үстелдің=table+GENITIVE үстінде=on@position-noun(үстінде) | V [ жатыр=lie>be ] .
      also: P S V
      not: үстелдің үстінде > үстінде үстелдің @word-after-noun(үстінде) / үстелдің үсті @location-case(LOCATIVE) / үстелді үстінде @postposition-takes-case(үстінде,GENITIVE)
    saying-where.4:
      say: S мысық=cat | P кереуеттің=bed+GENITIVE астында=under@position-noun(астында) | V ұйықтайды=sleep .
      also: P S V
    saying-where.5:
      say: S [ біз=we ] | P үйдеміз=home+at+we@person-ending-on(үйде) .
      not: үйдеміз > үйміз / үйгеміз @location-case(LOCATIVE) / үйдемін @word-agrees-with(үйдеміз,біз)
    story.1:
      say: S Омар=omar | P мектепте=school+at | V жұмыс_істейді=work .
    story.2:
      say: T бүгін=today | S ол=he | Tb кеш=late-adv | V оянады=wake-up .
    story.3:
      say: S ол=he | O таңғы_асын=breakfast+his | P автобуста=bus+in | V ішеді=drink>eat .
    story.4:
      say: T сағат=oclock сегізде=eight+at | S ол=he | P сыныпта=classroom+in | V болады=be .
    story.5:
      say: L бірақ=but | P онда=there:онда | S балалар=child+PLURAL | V жоқ=exist+not .
    story.6:
      say: T сағат=oclock тоғызда=nine+at | S Сара=sara | V қоңырау_шалады=call .
    story.7:
      say: X Омар=omar , | S бүгін=today | C мереке=holiday | Xb@particle-last(ғой) ғой=EMPHASIS !
  questions:
    - Омар таңғы асын қайда ішеді? | Автобуста. | Үйде. | Мектепте.
    - Сара қашан қоңырау шалады? | Сағат тоғызда. | Сағат сегізде. | Түнде.

yes-and-no:
  title: Иә және жоқ
  patterns:
    saying-no:
      name: Болымсыз сөйлем құру
      shape:
        - S O V+майды
        - S C емес
      notes: negative-in-verb negation-with(емес)
      forms:
        - жеймін → жемеймін
        - ішеді → ішпейді
        - жазады → жазбайды
        - студентпін → студент емеспін
    yes-no-questions:
      name: «Иә» не «жоқ» деп жауап берілетін сұрақ
      shape: S O V ма ?
      notes: question-particle-last(ма) vowel-harmony form-by-previous-sound(ба)
      forms:
        - барады → бара ма
        - келеді → келе ме
        - барасыз ба, келесіз бе
        - жоқ па, керек пе
  sentences:
    saying-no.1:
      say: S [ мен=i ] | O ет=meat | V жемеймін=eat+not+i@negative-in-verb .
      not: жемеймін > жеймін емес / жоқ жеймін @negative-in-verb / жемейді @verb-agrees
    saying-no.2:
      say: S Мия=mia | O кофе=coffee | V ішпейді=drink+not@negative-in-verb .
      not: ішпейді > ішмейді @form-by-previous-sound(-пе) / ішпайды @vowel-harmony / ішеді емес @negative-in-verb
    saying-no.3:
      say: X кешіріңіз=sorry , | S [ мен=i ] | V түсінбеймін=understand+not+i@negative-in-verb .
      also: S V , X
    saying-no.4:
      say: S [ біз=we ] | C турист=tourist | X емеспіз=not+we@person-ending-on(емес) .
      not: турист емеспіз > емеспіз турист @negation-after-denied / турист жоқпыз @negation-with(емес) / туриспіз емес @person-ending-on(емес)
    saying-no.5:
      say: S телефон=phone | P сөмкеде=bag+in | X емес=not@negation-with(емес) .
      not: сөмкеде емес > емес сөмкеде @negation-after-denied / сөмкені емес @location-case(LOCATIVE) / сөмкеде емеспін @word-agrees-with(емес,телефон)
    yes-no-questions.1:
      say: S [ сіз=you:сіз+POLITE@polite-you(сіз) ] | M ағылшынша=english:ағылшынша | V сөйлейсіз=speak+you | X бе=QUESTION@question-with(бе) ?
      not: сөйлейсіз бе > сөйлейсіз ба @vowel-harmony / сөйлейсіз пе @form-by-previous-sound(бе) / бе сөйлейсіз @question-particle-last(бе)
    yes-no-questions.2:
      say: E [ саған=you+DATIVE ] | S көмек=help-noun | V керек=need | X пе=QUESTION@form-by-previous-sound(пе) ?
      also: S E V X
      not: пе > ме / бе @form-by-previous-sound(пе) / па @vowel-harmony
    yes-no-questions.3:
      say: S пойыз=train | P осы_жерде=here:осы_жерде | V тоқтай=stop@form-of-word(тоқтайды,тоқтай_ма) | X ма=QUESTION@question-with(ма) ?
      also: P S V X
      not: тоқтай ма > тоқтай ме @vowel-harmony / тоқтай па @form-by-previous-sound(ма) / ма тоқтай @question-particle-last(ма)
    yes-no-questions.4:
      say: S Лео=leo | P қонақүйде=hotel+at | X ме=QUESTION@question-with(ме) ?
      notes: no-verb-be
    yes-no-questions.5:
      say: S [ олар=they ] | O мекенжайды=address+ACCUSATIVE@specific-object-marked | V біле=know@form-of-word(біледі,біле_ме) | X ме=QUESTION@question-with(ме) ?
      also: O S V X
    story.1:
      say: S мысық=cat | V тамақ=food жемейді=eat+not , | L2 сондықтан=so>and | S2 Силва_мырза=mr-silva | R2 Сараға=sara+to | V2 қоңырау_шалады=call .
      clauses: 2=main
    story.2:
      say: E мысыққа=cat+DATIVE | S дәрі=medicine | V керек=need | X пе=QUESTION ?
    story.3:
      say: X кешіріңіз=sorry , | V білмеймін=know+not+i .
    story.4:
      say: T кешке=evening+in | S Сара=sara | P бақта=garden+in | O Том=tom мен=and:мен мысықты=cat+ACCUSATIVE | V көреді=see .
    story.5:
      say: X Том=tom , | S сен=you | R мысыққа=cat+to | V тамақ_бересің=feed:тамақ_беру+you | Xb бе=QUESTION ?
    story.6:
      say: X иә=yes , | R мысыққа=cat+to | S Мия=mia да=also | V тамақ_береді=feed:тамақ_беру .
    story.7:
      say: X Силва_мырза=mr-silva , | E мысыққа=cat+DATIVE | S дәрігер=doctor | V керек=need | Xb емес=not !
  questions:
    - Сара мысықты қайда көреді? | Бақта. | Кереуеттің астында. | Өзеннің жанында.
    - Мысыққа кім тамақ береді? | Том мен Мия. | Сара мен Омар. | Лео мен Нина.

family:
  title: Отбасы
  patterns:
    having-something:
      name: Не бар екенін айту
      shape:
        - E+ның S+ы бар
        - E+ның S+ы жоқ
      notes: have-as-existence(бар) absence-with(жоқ) possessive-ending
      forms:
        - менің итім бар
        - сенің итің бар
        - оның иті бар
        - біздің итіміз жоқ
    whose-it-is:
      name: Кімдікі екенін айту
      shape:
        - S — менің C+м
        - S — …ның C+ы
      notes: owner-before-thing owner-case(GENITIVE) possessive-ending
      forms:
        - менің анам, үйім
        - сенің анаң, үйің
        - сіздің анаңыз, үйіңіз
        - оның анасы, үйі
        - біздің анамыз, үйіміз
  sentences:
    having-something.1:
      say: E Томның=tom+GENITIVE | S иті=dog+his@possessive-ending | V бар=exist>have@have-as-existence(бар) .
      not: Томның иті > Томға иті @owner-case(GENITIVE) / Томның ит / Томның итім @possessive-ending
    having-something.2:
      say: E [ менің=i+GENITIVE ] | S ағам=older-brother+my@possessive-ending | V бар=exist>have@have-as-existence(бар) .
      not: ағам бар > аға бар / ағасы бар @possessive-ending / ағам бармын @word-never-changes(бар)
    having-something.3:
      say: E [ сіздің=you:сіз+GENITIVE ] | S балаларыңыз=child+PLURAL+your | V бар=exist>have@have-as-existence(бар) | X ма=QUESTION ?
    having-something.4:
      say: E олардың=they+GENITIVE | S қызы=daughter+their@possessive-ending | V бар=exist>have@have-as-existence(бар) .
      not: олардың > олар / оларды / оларға @owner-case(GENITIVE)
    having-something.5:
      say: E [ біздің=we+GENITIVE ] | S көлігіміз=car+our | V жоқ=have+not@absence-with(жоқ) .
      not: жоқ > бар емес / бар жоқ @absence-with(жоқ) / жоқпыз @word-never-changes(жоқ)
    whose-it-is.1:
      say: S бұл=this — | C [ менің=my ] отбасым=family+my@possessive-ending .
      not: менің отбасым > мен отбасым @owner-case(GENITIVE) / менің отбасы / менің отбасың @possessive-ending
    whose-it-is.2:
      say: S Омар=omar — | C Сараның=sara+GENITIVE@owner-before-thing күйеуі=husband+her@possessive-ending .
      also: C — S
      not: Сараның күйеуі > күйеуі Сараның @owner-before-thing / Сараның күйеу @possessive-ending / Сараны күйеуі @owner-case(GENITIVE)
    whose-it-is.3:
      say: S бұл=this | C [ сенің=your ] қолшатырың=umbrella+your@possessive-ending | X ба=QUESTION ?
      not: қолшатырың > қолшатырым / қолшатыры / қолшатырыңыз @word-agrees-with(қолшатырың,сенің)
    whose-it-is.4:
      say: S [ оның=her ] анасы=mother+her@possessive-ending — | C мейіргер=nurse .
      not: анасы > ана / анам / анаң @possessive-ending
    whose-it-is.5:
      say: E [ біздің=our ] ата-анамыздың=parent+our+GENITIVE@owner-case(GENITIVE) | S фермасы=farm+their@possessive-ending | V бар=exist>have .
    story.1:
      say: S Мия=mia | P Силва_мырзаның=mr-silva+GENITIVE кітабынан=book+his+from | O фотосурет=photo | V тауып=find алады=AUXILIARY .
    story.2:
      say: P фотосуретте=photo+in | S жас=young жігіт=man:жігіт | Pb мотоциклде=motorcycle+on | V отыр=sit>be .
    story.3:
      say: S бұл=this | C сіздің=your:сіздің ұлыңыз=son+your | X ба=QUESTION ?
    story.4:
      say: X жоқ=no , | S бұл=this>that — | C менмін=i+be !
    story.5:
      say: S мотоцикл=motorcycle | P гаражымда=garage+my+in | V тұр=stand>be , | L2 ал=and:ал | S2 кілті=key+its | P2 менде=i+at>have .
      clauses: 2=main
    story.6:
      say: T бүгін=today | S уақытыңыз=time+your | V бар=exist>have | X ма=QUESTION ?
    story.7:
      say: T түстен_кейін=afternoon | S көршілер=neighbor+PLURAL | O Мия=mia мен=and:мен Силва_мырзаны=mr-silva+ACCUSATIVE | P мотоциклдің=motorcycle+GENITIVE үстінде=on | V көреді=see !
  questions:
    - Мия фотосуретті қайдан тауып алады? | Кітаптан. | Сөмкеден. | Гараждан.
    - Фотосуреттегі жігіт кім? | Силва мырза. | Силва мырзаның ұлы. | Сараның күйеуі.

at-home:
  title: Үйде
  patterns:
    describing-things:
      name: Заттың қандай екенін айту
      shape: S C
      notes: no-verb-be complement-after-subject
      forms:
        - сүлгі таза
        - сүлгілер таза
        - үй өте әдемі
    what-is-there:
      name: Бір жерде не бар екенін айту
      shape:
        - P+да S бар
        - P+да S жоқ
      notes: existence-with(бар) absence-with(жоқ) place-first
      forms:
        - бар → бар ма?
        - бар → жоқ
  sentences:
    describing-things.1:
      say: S асүй=kitchen | C кішкентай=small .
      not: кішкентай > кішкентаймын / кішкентайсың @word-agrees-with(кішкентай,асүй) / кішкентай бар @word-not-needed(бар)
      notes: no-verb-be
    describing-things.2:
      say: S су=water | C суық=cold .
      not: суық > суықпын / суықсыз @word-agrees-with(суық,су) / суық бар @word-not-needed(бар)
      notes: no-verb-be
    describing-things.3:
      say: S [ сіздің=your:сіздің ] үйіңіз=house+your | C әдемі=beautiful | X@particle-last(екен) [ екен=turn-out:екен>be ] !
    describing-things.4:
      say: S сүлгілер=towel+PLURAL | C таза=clean@word-never-changes(таза) | X ма=QUESTION ?
      not: таза ма > тазалар ма @word-never-changes(таза) / таза ме @vowel-harmony / ма таза @question-particle-last(ма)
    describing-things.5:
      say: S [ мен=i ] | M қатты=very:қатты | V шаршадым=tired:шаршау+i@verb-agrees .
      not: шаршадым > шаршады / шаршадың / шаршау @verb-agrees
    what-is-there.1:
      say: P бақта=garden+in | S ағаш=tree | V бар=exist@existence-with(бар) .
      not: бақта > баққа / бақты @location-case(LOCATIVE) / бақда @form-by-previous-sound(-та)
    what-is-there.2:
      say: P сөреде=shelf+on | S шыныаяқтар=cup+PLURAL | V бар=exist@existence-with(бар) .
      also: S P V
      not: шыныаяқтар бар > шыныаяқтар барлар @word-never-changes(бар) / шыныаяқтарды бар / шыныаяқтарға бар @subject-case(NOMINATIVE)
    what-is-there.3:
      say: P жуынатын_бөлмеде=bathroom+in | S душ=shower | V бар=exist@existence-with(бар) | X ма=QUESTION ?
      also: S P V X
    what-is-there.4:
      say: P тоңазытқышта=fridge+in | S сүт=milk | V жоқ=exist+not>none@absence-with(жоқ) .
      also: S P V
      not: сүт жоқ > сүт бар емес @absence-with(жоқ) / сүтті жоқ / сүттің жоқ @subject-case(NOMINATIVE)
    what-is-there.5:
      say: P [ менің=my ] бөлмемде=room+my+in | S тышқан=mouse | V бар=exist@existence-with(бар) !
    story.1:
      say: S Мияның=mia+GENITIVE пәтері=apartment+her | C жақсы=nice , | L2 бірақ=but | P2 онда=there:онда | S2 орындық=chair | V2 жоқ=exist+not .
      clauses: 2=main
    story.2:
      say: S бүгін=today — | C оның=her туған_күні=birthday+her , | L2 ал=and:ал | S2 ол=she | C2 жалғыз=alone .
      clauses: 2=main
    story.3:
      say: T кешке=evening+in | S ол=she | O бір=one дыбыс=noise:дыбыс | V естиді=hear .
    story.4:
      say: P есіктің=door+GENITIVE алдында=in-front | S адамдар=people | V тұр=stand>exist !
    story.5:
      say: S олар=they — | C оның=her көршілері=neighbor+PLURAL+her .
    story.6:
      say: S Том=tom | O торт=cake | V әкеледі=bring , | L2 ал=and:ал | S2 әркім=everyone:әркім | O2 бір=one орындық=chair | V2 ала_келеді=bring:ала_келу .
      clauses: 2=main
    story.7:
      say: T енді=now:енді | S пәтер=apartment | C адамға=person+DATIVE толы=full , | L2 ал=and:ал | S2 Мия=mia | C2 бақытты=happy .
      clauses: 2=main
  questions:
    - Есіктің алдында кім тұр? | Мияның көршілері. | Мияның ата-анасы. | Мияның ағасы.
    - Әркім не ала келеді? | Орындық. | Шыныаяқ. | Кітап.

food:
  title: Тамақ
  patterns:
    liking-things:
      name: Не ұнайтынын айту
      shape:
        - E+ға S ұнайды
        - S O+ды ұнатады
      notes: liked-thing-is-subject(ұнау) like-with(ұнату) experiencer-case(DATIVE)
      forms:
        - мен → маған
        - сен → саған
        - ол → оған
        - біз → бізге
    wanting-and-ordering:
      name: Қалауды айту және тапсырыс беру
      shape:
        - E+ның O V+ғысы келеді
        - R+ға O беріңізші
      notes: want-with(-ғы_келеді) request-with(-шы)
      forms:
        - менің жегім келеді
        - сенің жегің келеді
        - оның жегісі келмейді
        - беріңіз → беріңізші
  sentences:
    liking-things.1:
      say: E маған=i+DATIVE@experiencer-case(DATIVE) | S шоколад=chocolate | V ұнайды=like:ұнау@liked-thing-is-subject(ұнау) .
      also: S E V
      not: маған > мен / мені / менде @experiencer-case(DATIVE)
    liking-things.2:
      say: E саған=you+DATIVE@experiencer-case(DATIVE) | S ірімшік=cheese | V ұнай=like:ұнау@form-of-word(ұнайды,ұнай_ма) | X ма=QUESTION ?
      also: S E V X
      not: саған > сен / сені / сенде @experiencer-case(DATIVE)
    liking-things.3:
      say: S [ менің=my ] қызым=daughter+my | O көкөністі=vegetable+ACCUSATIVE | V ұнатпайды=like+not@like-with(ұнату) .
      also: O S V
      not: көкөністі > көкөніске / көкөністе / көкөністің @object-case(ACCUSATIVE)
    liking-things.4:
      say: E бізге=we+DATIVE | S бұл=this мейрамхана=restaurant | V ұнайды=like:ұнау@liked-thing-is-subject(ұнау) .
      also: S E V
      not: мейрамхана ұнайды > мейрамхананы ұнайды / мейрамхана ұнаймыз / мейрамхананы ұнаймыз @liked-thing-is-subject(ұнау)
    liking-things.5:
      say: S балалар=child+PLURAL | O балмұздақты=ice-cream+ACCUSATIVE | V жақсы_көреді=love@like-with(жақсы_көру) .
      also: O S V
    wanting-and-ordering.1:
      say: E [ менің=i+GENITIVE ] | O сэндвич=sandwich | V жегім=eat+OPTATIVE+i@want-with(-гім_келеді) | Vb келеді=come>want .
      not: жегім келеді > жегім келемін @person-ending-on(жегім) / жеу келеді @want-with(-гім_келеді) / жегісі келеді @word-agrees-with(жегім,менің)
    wanting-and-ordering.2:
      say: S [ сіз=you:сіз+POLITE ] | O қант=sugar | V қалайсыз=want+you@want-with(қалау) | X ба=QUESTION ?
    wanting-and-ordering.3:
      say: E [ оның=she+GENITIVE ] | O күріш=rice | V жегісі=eat+OPTATIVE+she@want-with(-гісі_келеді) | Vb келмейді=come+not>want .
      not: жегісі > жегім / жегің @word-agrees-with(жегісі,оның) / жеу @want-with(-гісі_келеді)
    wanting-and-ordering.4:
      say: R [ маған=i+to ] | O салат=salad | V беріңізші=give+please>want@request-with(-ші) .
      not: маған > мен / мені / менде @receiver-case(DATIVE)
    wanting-and-ordering.5:
      say: R [ бізге=we+to ] | O шырын=juice | V беріңізші=give+please>want@request-with(-ші) .
      not: беріңізші > берші @form-matches-listener / беріңізшы @vowel-harmony / беру @command-form
    story.1:
      say: E Сараның=sara+GENITIVE | C@thing-after-experiencer қарны_аш=hungry:қарны_аш , | O2 сорпа=soup | V2 ішкісі=drink+OPTATIVE | V2b келеді=come>want .
      clauses: 2=main
    story.2:
      say: S Омар=omar | V тамақ=food пісіреді=cook , | L2 бірақ=but | S2 сорпасы=soup+his | C2 өте=very тұзды=salty .
      clauses: 2=main
    story.3:
      say: S менің=my сорпам=soup+my | E саған=you+DATIVE | V ұнады=like:ұнау+PAST | X ма=QUESTION ?
    story.4:
      say: E маған=i+DATIVE | S кесесі=bowl+its | V ұнады=like:ұнау+PAST .
    story.5:
      say: S Омар=omar | O сорпаның=soup+GENITIVE | V дәмін_көреді=taste-verb | L де=and:де , | R2 мейрамханаға=restaurant+to | V2 қоңырау_шалады=call .
      clauses: 2=main
    story.6:
      say: R бізге=we+to | O бір=one пицца=pizza | V әкеліңізші=bring+please>want .
    story.7:
      say: S даяшы=waiter | O олардың=their мекенжайын=address+their | T бұрыннан=already:бұрыннан | V біледі=know .
  questions:
    - Сараға не ұнайды? | Кесе. | Сорпа. | Нан.
    - Омар қандай тағамға тапсырыс береді? | Пиццаға. | Салатқа. | Күрішке.

shopping:
  title: Дүкенде
  patterns:
    what-kind:
      name: Қандай зат екенін айту
      shape:
        - S ақ O V
        - E+ға жаңа S керек
      notes: adjective-before-noun word-never-changes(жаңа)
      forms:
        - ақ жейде
        - ақ жейделер
        - ақ жейдені
    counting-and-amounts:
      name: Сан мен мөлшер
      shape:
        - S үш O V
        - P+да көп S бар
      notes: singular-after-number word-before-noun(үш)
      forms:
        - бір алма, үш алма
        - көп дүкен
        - екі бөтелке су
  sentences:
    what-kind.1:
      say: E [ менің=i+GENITIVE ] | O ақ=white@adjective-before-noun жейде=shirt | V алғым=take+OPTATIVE+i | Vb келеді=come>want .
      not: ақ жейде > жейде ақ @adjective-before-noun / ақты жейде / аққа жейде @word-never-changes(ақ)
    what-kind.2:
      say: E Нинаға=nina+DATIVE | S жаңа=new@adjective-before-noun аяқ_киім=shoe | V керек=need .
      also: S E V
      not: жаңа аяқ_киім > аяқ_киім жаңа @adjective-before-noun / жаңалар аяқ_киім / жаңаны аяқ_киім @word-never-changes(жаңа)
    what-kind.3:
      say: E сізде=you:сіз+LOCATIVE | S үлкен=big@adjective-before-noun қорап=box | V бар=exist>have | X ма=QUESTION ?
      also:
        - S E V X
        - S V X ~E
    what-kind.4:
      say: E оған=she+DATIVE | S қызыл=red@adjective-before-noun көйлек=dress | V ұнайды=like:ұнау .
      also: S E V
      not: қызыл көйлек > көйлек қызыл @adjective-before-noun / қызылға көйлек / қызылдың көйлек @word-never-changes(қызыл)
    what-kind.5:
      say: S бұл=this>that — | C жақсы=good@adjective-before-noun баға=price .
      also: бұл баға жақсы.
    counting-and-amounts.1:
      say: S Том=tom | O үш=three қызанақ=tomato@singular-after-number | V сатып_алады=buy .
      not: үш қызанақ > үш қызанақтар @singular-after-number / қызанақ үш @word-before-noun(үш) / үшті қызанақ @word-never-changes(үш)
    counting-and-amounts.2:
      say: E бізге=we+DATIVE | S алты=six жұмыртқа=egg@singular-after-number | V керек=need .
      also: S E V
      not: алты жұмыртқа > алты жұмыртқалар @singular-after-number / жұмыртқа алты @word-before-noun(алты) / алтау жұмыртқа @word-for-this-sense(алты,алтау)
    counting-and-amounts.3:
      say: R [ маған=i+to ] | O екі=two бөтелке=bottle@singular-after-number су=water | V беріңізші=give+please>want .
      not: екі бөтелке > екі бөтелкелер @singular-after-number / бөтелке екі @word-before-noun(екі) / екеу бөтелке @word-for-this-sense(екі,екеу)
    counting-and-amounts.4:
      say: P бұл=this көшеде=street+on | S көп=many дүкен=store@singular-after-number | V бар=exist .
      also: бұл көшеде дүкен көп.
    counting-and-amounts.5:
      say: E [ менің=i+GENITIVE ] | S аздаған=a-little:аздаған@word-before-noun(аздаған) ақшам=money+my | V бар=exist>have .
    story.1:
      say: E Леоның=leo+GENITIVE | O жаңа=new пальто=coat | V алғысы=take+OPTATIVE>want | Vb келеді=come>want .
    story.2:
      say: S ол=he Мия=mia екеуі=both:екеуі>and | P қымбат=expensive дүкенде=store+in | V жүр=walk:жүру>be .
    story.3:
      say: S Лео=leo | O бес=five қара=black пальто=coat мен=and:мен төрт=four көк=blue пальтоны=coat+ACCUSATIVE | V киіп_көреді=try-on .
    story.4:
      say: S бұл=this пальтолар=coat+PLURAL | E оған=he+DATIVE | V ұнамайды=like:ұнау+not .
    story.5:
      say: T сосын=then | S ол=he | P орындықтың=chair+GENITIVE үстінен=on+from | O қоңыр=brown пальто=coat | V көреді=see .
    story.6:
      say: O мына=this:мына әдемі=beautiful пальтоны=coat+ACCUSATIVE | V алғым=take+OPTATIVE+i | Vb келеді=come>want !
    story.7:
      say: X Лео=leo , | S бұл=this>that — | C сенің=your ескі=old пальтоң=coat+your | Xb@particle-last(ғой) ғой=EMPHASIS .
  questions:
    - Лео неше қара пальто киіп көреді? | Бес. | Төрт. | Екі.
    - Леоға қай пальто ұнайды? | Өзінің ескі пальтосы. | Көк пальто. | Мияның пальтосы.

getting-to-know-you:
  title: Танысу
  patterns:
    asking-what-who:
      name: «Не?» және «кім?» деп сұрау
      shape:
        - S не V ?
        - S кім ?
      notes: question-word-in-place question-word-before-verb
      forms:
        - кім → кімнің, кімге, кімді
        - не → нені
    asking-where-when:
      name: «Қайда?» және «қашан?» деп сұрау
      shape:
        - S қайда V ?
        - S қашан V ?
        - S қайда ?
      notes: question-word-before-verb question-word-in-place
  sentences:
    asking-what-who.1:
      say: S [ сен=you ] | O не=what | V оқисың=study+you ?
      not: не оқисың > оқисың не @question-word-before-verb / не оқисың ба @word-not-needed(ба) / не оқиды @verb-agrees
    asking-what-who.2:
      say: S [ сіздің=your:сіздің ] атыңыз=name+your | C кім=who>what@word-for-this-sense(кім,не) ?
      not: атыңыз кім > атыңыз кім бе @word-not-needed(бе) / атым кім / аты кім @possessive-ending
    asking-what-who.3:
      say: S анау=that ұзын_бойлы=tall әйел=woman | C кім=who ?
      also:
        - ұзын бойлы анау әйел кім?
        - C S
      not: кім > не @word-for-this-sense(кім,не) / кім бе @word-not-needed(бе) / кімсің @word-agrees-with(кім,әйел)
    asking-what-who.4:
      say: S бұл=this сөз=word | O нені=what+ACCUSATIVE | V білдіреді=mean ?
    asking-what-who.5:
      say: E кімнің=who+GENITIVE | S сұрағы=question+POSSESSIVE | V бар=exist>have ?
      not: кімнің > кім / кімді / кіммен @owner-case(GENITIVE)
    asking-where-when.1:
      say: S [ сен=you ] | P қайда=where | V тұрасың=live+you ?
      not: қайда тұрасың > тұрасың қайда @question-word-before-verb / қайда тұрасың ба @word-not-needed(ба) / қайда тұрады @verb-agrees
    asking-where-when.2:
      say: S кеш=party | T қашан=when | V басталады=start:басталу ?
      also: T S V
      not: қашан басталады > басталады қашан @question-word-before-verb / қашан бастайды @transitive-pair(басталу,бастау) / қашан басталады ма @word-not-needed(ма)
    asking-where-when.3:
      say: S дәретхана=restroom | P қайда=where ?
      also: P S
      not: қайда > қай @word-for-this-sense(қайда,қай) / қайда ма @word-not-needed(ма) / қайдамын @word-agrees-with(қайда,дәретхана)
      notes: no-verb-be
    asking-where-when.4:
      say: S кітапхана=library | T қашан=when | V жабылады=close:жабылу ?
      also: T S V
    asking-where-when.5:
      say: S [ біздің=our ] қонақтарымыз=guest+PLURAL+our | P қайда=where ?
      also: P S
      notes: no-verb-be
    story.1:
      say: S Лео=leo | P пойызда=train+in | M бір=one әйелмен=woman+with | V сөйлеседі=talk .
    story.2:
      say: S сіз=you:сіз | P қайда=where | V жұмыс_істейсіз=work+you ?
    story.3:
      say: S мен=i | P ескі=old көпірдің=bridge+GENITIVE жанындағы=near+ATTRIBUTIVE кеңседе=office+in | V жұмыс_істеймін=work+i .
    story.4:
      say: S менің=my қарындасым=younger-sister+my да=also | P сонда=there | V жұмыс_істейді=work , | S2 оның=her бастығы=boss+her | C2 өте=very қатал=strict !
      clauses: 2=main
    story.5:
      say: S қарындасыңыздың=younger-sister+your+GENITIVE аты=name+her | C кім=who>what ?
    story.6:
      say: S оның=her аты=name+her — | C Мия=mia .
    story.7:
      say: S оның=her өте=very қатал=strict бастығы=boss+her — | C менмін=i+be .
  questions:
    - Кеңсе қайда? | Көпірдің жанында. | Кітапхананың жанында. | Қонақүйдің жанында.
    - Пойыздағы әйел кім? | Мияның бастығы. | Мияның дәрігері. | Мияның көршісі.

in-town:
  title: Қалада
  patterns:
    going-and-coming:
      name: Бір жерге бару және бір жерден келу
      shape:
        - S P+ға V
        - S P+дан V
      notes: destination-case(DATIVE) source-case(ABLATIVE)
      forms:
        - базар → базарға, базардан
        - кеңсе → кеңсеге, кеңседен
        - саябақ → саябаққа, саябақтан
        - мектеп → мектепке, мектептен
    giving-instructions:
      name: Нұсқау беру
      shape:
        - O V
        - O V+ыңыз
      notes: command-form polite-ending(-ыңыз) negative-command-with(-ма) request-with(-шы)
      forms:
        - сен → аш, күт
        - сіз → ашыңыз, күтіңіз
        - сіздер → ашыңыздар, күтіңіздер
        - ұмыт → ұмытпа
  sentences:
    going-and-coming.1:
      say: S Том=tom | P базарға=market+to@destination-case(DATIVE) | V барады=go .
      also: P S V
      not: базарға > базарда / базарды @destination-case(DATIVE) / базарге @vowel-harmony
    going-and-coming.2:
      say: S бұл=this пойыз=train | P Парижден=paris+from@source-case(ABLATIVE) | V келеді=come .
      also: P S V
      not: Парижден > Парижде / Париж / Парижді @source-case(ABLATIVE)
    going-and-coming.3:
      say: S бұл=this автобус=bus | P әуежайға=airport+to@destination-case(DATIVE) | V бара=go@form-of-word(барады,бара_ма) | X ма=QUESTION ?
      also: P S V X
      not: әуежайға > әуежайда / әуежайды @destination-case(DATIVE) / әуежайқа @form-by-previous-sound(-ға)
    going-and-coming.4:
      say: S [ біз=we ] | T сенбі=saturday сайын=every:сайын | P жағажайға=beach+to@destination-case(DATIVE) | V барамыз=go+we .
      also: (S T P) V
    going-and-coming.5:
      say: S [ мен=i ] | P вокзалдан=station+from@source-case(ABLATIVE) | Pb кеңсеге=office+to@destination-case(DATIVE) | V жаяу_барамын=walk:жаяу_бару+i .
      also: (S P Pb) V
    giving-instructions.1:
      say: O есікті=door+ACCUSATIVE | V ашыңызшы=open+IMPERATIVE+please@request-with(-шы) .
      not: ашыңызшы > аш @form-matches-listener / ашу @command-form / ашіңізші @vowel-harmony
    giving-instructions.2:
      say: P бұрыштан=corner+from | Pb оңға=right-direction | V бұрылыңыз=turn+IMPERATIVE+POLITE@polite-ending(-ыңыз) .
      also: Pb P V
    giving-instructions.3:
      say: O картаға=map+DATIVE@verb-takes-case(қарау,DATIVE) | V қара=look+IMPERATIVE@command-form .
      not: картаға қара > картада қара @verb-takes-case(қарау,DATIVE) / картаға қарау / картаға қарап @command-form
    giving-instructions.4:
      say: O билетіңді=ticket+your+ACCUSATIVE | V ұмытпа=forget+not+IMPERATIVE@negative-command-with(-па) !
      not: ұмытпа > ұмытма @form-by-previous-sound(-па) / ұмытпе @vowel-harmony / ұмыт емес @negative-command-with(-па)
    giving-instructions.5:
      say: P осында=here | V күтіңіздерші=wait+IMPERATIVE+please@form-matches-listener .
      not: күтіңіздерші > күт / күтші @form-matches-listener / күту @command-form
    story.1:
      say: S Мия=mia | M Томның=tom+GENITIVE итімен=dog+his+with | P саябаққа=park+to | V барады=go .
    story.2:
      say: S ол=she | O үйге=home+to қайтар=return:қайту+PARTICIPLE жолды=way-route+ACCUSATIVE | V ұмытып=forget қалады=AUXILIARY | L да=and:да , | R2 Томға=tom+to | V2 қоңырау_шалады=call .
      clauses: 2=main
    story.3:
      say: V уайымдама=worry+not+IMPERATIVE , | P2 иттің=dog+GENITIVE соңынан=behind:соңынан | V2 жүр=walk:жүру+IMPERATIVE>follow .
      clauses: 2=main
    story.4:
      say: S ит=dog | P саябақтан=park+from | Pb базарға=market+to қарай=toward | V жүгіреді=run .
    story.5:
      say: P сол_жерде=there:сол_жерде | S ит=dog | V отырады=sit | L да=and:да , | O2 үлкен=big сүйекке=bone+DATIVE | V2 қарайды=look .
      clauses: 2=main
    story.6:
      say: S Мия=mia | T он=ten минут=minute | V күтеді=wait , | T2 сосын=then | O2 сүйекті=bone+ACCUSATIVE | V2 сатып_алады=buy .
      clauses: 2=main
    story.7:
      say: T енді=now:енді | S ит=dog | O үйге=home+to қайтар=return:қайту+PARTICIPLE жолды=way-route+ACCUSATIVE | V есіне_түсіреді=remember:есіне_түсіру !
  questions:
    - Ит қайда жүгіреді? | Базарға. | Вокзалға. | Жағажайға.
    - Мия не сатып алады? | Сүйек. | Карта. | Билет.

free-time:
  title: Бос уақыт
  patterns:
    being-able:
      name: Не істей алатыныңды айту
      shape: S O V+а алады
      notes: ability-with(алу) verb-form-before(алу,CONVERB) one-verb-changes
      forms:
        - бару → бара аламын
        - жүзу → жүзе аламын
        - ойнау → ойнай алмаймын
    how-often:
      name: Істің жиілігін айту
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - әрқашан, жиі, кейде
        - күн → күн сайын
        - апта → аптасына бір рет
  sentences:
    being-able.1:
      say: S [ мен=i ] | V жүзе=swim+CONVERB | Vb аламын=can:алу+i@ability-with(алу) .
      not: жүзе аламын > жүзу аламын @verb-form-before(алу,CONVERB) / жүземін аламын @one-verb-changes / аламын жүзе @helper-after-verb
    being-able.2:
      say: S Омар=omar | O гитарада=guitar+LOCATIVE | V ойнай=play-music+CONVERB | Vb алады=can:алу@ability-with(алу) .
      also: O S V Vb
      not: ойнай > ойнау / ойна @verb-form-before(алу,CONVERB) / ойнайды @one-verb-changes
    being-able.3:
      say: S [ сен=you ] | V билей=dance+CONVERB | Vb аласың=can:алу+you@ability-with(алу) | X ба=QUESTION ?
    being-able.4:
      say: S [ менің=my ] әкем=father+my | V ән_айта=sing+CONVERB | Vb алмайды=can:алу+not@ability-with(алу) .
      not: алмайды > алмаймын @verb-agrees / алады емес / алады жоқ @negative-in-verb
    being-able.5:
      say: S [ біз=we ] | T ертең=tomorrow | V келе=come+CONVERB | Vb аламыз=can:алу+we@ability-with(алу) .
      also: T S V Vb
    how-often.1:
      say: S Лео=leo | T жиі=often | V саяхаттайды=travel@present-for-habit .
      not: жиі саяхаттайды > саяхаттайды жиі @frequency-before-verb / жиі саяхаттау / жиі саяхаттаймын @verb-agrees
    how-often.2:
      say: S [ мен=i ] | T күн=day сайын=every:сайын@word-after-noun(сайын) | V [ кітап=book ] оқимын=read+i .
      also: T S V
      not: күн сайын > сайын күн @word-after-noun(сайын) / күнге сайын / күнді сайын @postposition-takes-case(сайын,NOMINATIVE)
    how-often.3:
      say: S [ біз=we ] | T кейде=sometimes | O ескі=old фильмдерді=movie+PLURAL+ACCUSATIVE | V көреміз=watch+we@present-for-habit .
      also: (S T O) V
    how-often.4:
      say: S [ ол=she ] | P көлікте=car+in | T әрқашан=always | O музыка=music | V тыңдайды=listen@present-for-habit .
      also: (S P T) O V
    how-often.5:
      say: S [ олар=they ] | T аптасына=week+every@time-case(DATIVE) бір_рет=once | O теннис=tennis | V ойнайды=play .
      also: T S O V
      not: аптасына > апта / аптаны / аптаның @time-case(DATIVE)
    story.1:
      say: S Нина=nina | P өзенге=river+to | T жиі=often | V барады=go , | L2 бірақ=but | V2 жүзе=swim+CONVERB | V2b алмайды=can:алу+not .
      clauses: 2=main
    story.2:
      say: S Силва_мырза=mr-silva | T күнде=every:күнде таңертең=morning:таңертең | P сонда=there | V жүзеді=swim .
    story.3:
      say: R маған=i+to | V үйрете=teach+CONVERB | Vb аласыз=can:алу+you | X ба=QUESTION ?
    story.4:
      say: "X иә=yes , | L бірақ=but | E маған=i+DATIVE да=also | S көмек=help-noun | V керек=need : | S2 мен=i | O2 фотосурет=photo | V2 жібере=send+CONVERB | V2b алмаймын=can:алу+not+i ."
      clauses: 2=main
    story.5:
      say: S олар=they | T сенбі=saturday сайын=every:сайын | M бірге=together | V жаттығады=practice-verb .
    story.6:
      say: T енді=now:енді | S Нина=nina | V жүзе=swim+CONVERB | Vb алады=can:алу .
    story.7:
      say: L ал=and:ал | S Силва_мырза=mr-silva | T күн=day сайын=every:сайын | O мысығының=cat+his+GENITIVE жиырма=twenty фотосуретін=photo+ACCUSATIVE | V жібереді=send !
  questions:
    - Нина мен Силва мырза қашан бірге жаттығады? | Сенбі сайын. | Күнде таңертең. | Жексенбі сайын.
    - Силва мырзаның фотосуреттерінде не бар? | Оның мысығы. | Оның бағы. | Өзен.
