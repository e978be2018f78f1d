first-sentences:
  title: Прве реченице
  patterns:
    who-does-what:
      name: Ко шта ради
      shape: S V O
      notes: verb-agrees object-case(ACCUSATIVE) subject-in-verb
      forms:
        - пити → пијем, пијеш, пије
        - пити → пијемо, пијете, пију
    who-someone-is:
      name: Ко је ко
      shape:
        - S V C
        - C V
      notes: be-for-identity(бити) clitic-second verb-agrees
      forms:
        - ја сам, ти си, он је, она је
        - ми смо, ви сте, они су
  sentences:
    who-does-what.1:
      say: S Мија=mia | V пије=drink@verb-agrees | O чај=tea .
      also: (S V O)
      not: пије > пијем / пију / пити @verb-agrees
    who-does-what.2:
      say: S [ ја=i@subject-in-verb ] | V говорим=speak@verb-agrees | O енглески=english .
      also: (S V O)
      not: говорим > говори / говориш / говорити @verb-agrees
    who-does-what.3:
      say: V@verb-before-new-subject треба=need@liked-thing-is-subject(требати) | E нам=we+DATIVE@experiencer-case(DATIVE) | S такси=taxi .
      also: S E V
      not: треба нам > нам треба @clitic-second / треба нас @experiencer-case(DATIVE) / требају нам @verb-agrees
    who-does-what.4:
      say: S Омар=omar | V купује=buy:куповати@verb-agrees | O хлеб=bread .
      also: (S V O)
      not: купује > купујем / купују / куповати @verb-agrees
    who-does-what.5:
      say: S деца=child+PLURAL | V једу=eat@verb-agrees | O јабуке=apple+PLURAL .
      also: (S V O)
      not: једу јабуке > једе јабуке / јести јабуке @verb-agrees / једу јабуци @object-case(ACCUSATIVE)
    who-someone-is.1:
      say: S Сара=sara | V је=be@be-for-identity(је) | C лекарка=doctor:лекарка .
      also: C V S
      not: Сара је > је Сара @clitic-second / Сара @word-needed(је) / Сара су @verb-agrees
    who-someone-is.2:
      say: S ја=i | V сам=be@verb-agrees | C студенткиња=student:студенткиња .
      also: C V / C V S ~S
      not: ја сам > сам ја @clitic-second / ја @word-needed(сам) / ја је @verb-agrees
    who-someone-is.3:
      say: S он=he | V је=be@be-for-identity(је) | C наставник=teacher .
      also: C V / C V S ~S
      not: он је > је он @clitic-second / он сам / он си @verb-agrees
    who-someone-is.4:
      say: S ми=we | V смо=be@verb-agrees | C комшије=neighbor+PLURAL@plural-form .
      also: C V / C V S ~S
      not: смо комшије > су комшије / сам комшије @verb-agrees / смо комшија @plural-form
    who-someone-is.5:
      say: S ти=you | V си=be@verb-agrees | C уметница=artist:уметница !
      also: C V / C V S ~S
    story.1:
      say: S Том=tom и=and Мија=mia | V су=be | C комшије=neighbor .
    story.2:
      say: S Том=tom | V спрема=cook:спремати | O рибу=fish .
    story.3:
      say: S Мија=mia | V отвара=open:отварати | O прозор=window .
    story.4:
      say: S мачка=cat | V краде=steal | O рибу=fish !
    story.5:
      say: S Том=tom и=and Мија=mia | X се=REFLEXIVE | V смеју=laugh .
    story.6:
      say: V једу=eat+they | O хлеб=bread .
    story.7:
      say: T сада=now | V су=be+they | C пријатељи=friend .
  questions:
    - Ко отвара прозор? | Мија. | Том. | Мачка.
    - Шта једу Том и Мија? | Хлеб. | Рибу. | Јабуке.

daily-life:
  title: Свакодневица
  patterns:
    saying-when:
      name: Када се нешто дешава
      shape:
        - S V T
        - T V O
      notes: present-for-habit time-after-verb time-first
      forms:
        - јутро → ујутру
        - ноћ → ноћу
        - недеља → недељом
        - девет сати → у девет сати
    saying-where:
      name: Где је нешто
      shape: S V P
      notes: place-after-verb location-case(LOCATIVE) preposition-takes-case(испод,GENITIVE)
      forms:
        - болница → у болници
        - сто → на столу
        - кревет → испод кревета
        - река → близу реке
  sentences:
    saying-when.1:
      say: S Нина=nina | V трчи=run | T ујутру=in+morning@form-of-word(јутро,ујутру) .
      also: (S V T)
      not: ујутру > јутро / на јутру / јутру @form-of-word(јутро,ујутру)
    saying-when.2:
      say: S [ ја=i ] | T данас=today | V радим=work@verb-agrees .
      also: (S T V)
      not: данас > у данас @word-not-needed(у) / на данас @word-not-needed(на) / код данас @word-not-needed(код)
    saying-when.3:
      say: S банка=bank | X се=REFLEXIVE@reflexive-verb(се) | V отвара=open:отварати_се | T у=at:у@time-marker(у) девет=nine [ сати=oclock ] .
      also: S X T V / T X (S V) / V X (S T)
      not: у девет > на девет / код девет @time-marker(у) / девет у @word-before-noun(у)
    saying-when.4:
      say: T недељом=sunday+INSTRUMENTAL@time-case(INSTRUMENTAL) | V играмо=play+we | O фудбал=soccer .
      also: (T V O)
      not: недељом > недеља / на недељи / недељи @time-case(INSTRUMENTAL)
      notes: subject-in-verb
    saying-when.5:
      say: S [ он=he ] | V пише=write | T ноћу=night+INSTRUMENTAL@time-case(INSTRUMENTAL) .
      also: (S V T)
      not: ноћу > ноћ @time-case(INSTRUMENTAL) / на ноћу @word-not-needed(на) / у ноћу @word-not-needed(у)
    saying-where.1:
      say: S Сара=sara | V ради=work | P у=in болници=hospital+LOCATIVE@location-case(LOCATIVE) .
      also: (S V P)
      not: болници > болница / болницу / болницом @location-case(LOCATIVE)
    saying-where.2:
      say: V живим=live+i | P близу=near реке=river+GENITIVE@preposition-takes-case(близу,GENITIVE) .
      also: P V
      not: реке > реку / реком / рекама @preposition-takes-case(близу,GENITIVE)
      notes: subject-in-verb
    saying-where.3:
      say: S кључеви=key+PLURAL | V су=be | P на=on столу=table+LOCATIVE@location-case(LOCATIVE) .
      also: P V S
      not: су на столу > су на сто / су на стола @location-case(LOCATIVE) / је на столу @verb-agrees
    saying-where.4:
      say: S мачка=cat | V спава=sleep | P испод=under кревета=bed+GENITIVE@preposition-takes-case(испод,GENITIVE) .
      also: (S V P)
      not: кревета > кревет / кревету / креветом @preposition-takes-case(испод,GENITIVE)
    saying-where.5:
      say: S ми=we | V смо=be | P код=at куће=home@fixed-expression(код_куће) .
      also: P V / P V S ~S
    story.1:
      say: S Омар=omar | V ради=work | P у=in школи=school .
    story.2:
      say: T данас=today | X се=REFLEXIVE | V буди=wake-up:будити_се+he | Tb касно=late-adv .
    story.3:
      say: V доручкује=eat:доручковати+breakfast | P у=in аутобусу=bus .
    story.4:
      say: T у=at:у осам=eight сати=oclock | V је=be+he | P у=in учионици=classroom .
    story.5:
      say: L али=but | S деца=child | V нису=be+not | P тамо=there .
    story.6:
      say: S Сара=sara | V зове=call | T у=at:у девет=nine сати=oclock .
    story.7:
      say: X Омаре=omar+VOCATIVE@address-form , | T данас=today | V је=be | S празник=holiday !
  questions:
    - Где Омар доручкује? | У аутобусу. | Код куће. | У школи.
    - Када Сара зове? | У девет сати. | У осам сати. | Ноћу.

yes-and-no:
  title: Да и не
  patterns:
    saying-no:
      name: Како се каже „не“
      shape:
        - S не V O
        - S није C
      notes: negation-with(не) negation-before-verb form-of-word(је,није)
      forms:
        - пијем → не пијем
        - сам, си, је → нисам, ниси, није
        - смо, сте, су → нисмо, нисте, нису
    yes-no-questions:
      name: Питања с одговором „да“ или „не“
      shape:
        - да ли S V O ?
        - V ли S O ?
      notes: question-with(да_ли) question-particle-after-focus(ли)
      forms:
        - говорите → да ли говорите?
        - говорите → говорите ли?
  sentences:
    saying-no.1:
      say: S [ ја=i ] | V не=not@negation-with(не) једем=eat | O месо=meat .
      also: (S V O)
      not: не једем > једем не @negation-before-verb / нисам једем @negation-with(не) / не јести @verb-agrees
    saying-no.2:
      say: S Мија=mia | V не=not@negation-with(не) пије=drink | O кафу=coffee+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S V O)
      not: не пије кафу > пије не кафу @negation-before-verb / није пије кафу @negation-with(не) / не пије кафа @object-case(ACCUSATIVE)
    saying-no.3:
      say: X извините=sorry , | V@verb-first-no-subject не=not@negation-with(не) разумем=understand+i .
      also: V , X
      notes: subject-in-verb
    saying-no.4:
      say: S [ ми=we ] | V нисмо=be+not@negative-in-verb | C туристи=tourist+PLURAL .
      also: C V / V S C / S C V / C V S
      not: нисмо > не смо / смо не @negative-in-verb / нису @verb-agrees
    saying-no.5:
      say: S телефон=phone | V није=be+not@negative-in-verb | P у=in торби=bag .
      also:
        - V (S P) / P V S
        - (S P) V
      not: није > не је / је не @negative-in-verb / нисам @verb-agrees
    yes-no-questions.1:
      say: X да=QUESTION | Xb ли=QUESTION@question-with(да_ли) | V говорите=speak+you:ви | O енглески=english ?
      also: X Xb (V O) / V Xb O / (V O) ~X ~Xb
      not: да ли говорите > ли говорите @particle-second(ли) / ли да говорите @word-before-word(да,ли) / да ли говориш @form-matches-listener
    yes-no-questions.2:
      say: X да=QUESTION | Xb ли=QUESTION@question-with(да_ли) | E ти=you+DATIVE@experiencer-case(DATIVE) | V треба=need | S помоћ=help-noun ?
      also: X Xb E (V S) / V Xb E S / V E S / S E V ~X ~Xb
      not: ли ти треба > ти ли треба / ли треба ти @clitic-cluster / ли те треба @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: X да=QUESTION | Xb ли=QUESTION@question-with(да_ли) | S воз=train | V стаје=stop:стајати | P овде=here ?
      also: X Xb (S V P) / V Xb (S P) / (S V P) ~X ~Xb
    yes-no-questions.4:
      say: X да=QUESTION | Xb ли=QUESTION@question-with(да_ли) | V је=be | S Лео=leo | P у=in хотелу=hotel ?
      also: X Xb V P S / V Xb (S P) / S V P / P V S ~X ~Xb
      not: да ли је Лео > да ли Лео је @clitic-second / да је ли Лео @clitic-cluster / ли је Лео @particle-second(ли)
    yes-no-questions.5:
      say: X да=QUESTION | Xb ли=QUESTION@question-with(да_ли) | S [ они=they ] | V знају=know | O адресу=address+ACCUSATIVE ?
      also: X Xb (S V O) / V Xb (S O) / S (V O) / V S O ~X ~Xb
      not: да ли они > ли они @particle-second(ли) / да они ли @fixed-expression(да_ли) / да ли су они @word-not-needed(су)
    story.1:
      say: S мачка=cat | V не=not једе=eat | L2 и=and | S2 господин_Силва=mr-silva | V2 зове=call | O2 Сару=sara .
      clauses: 2=main
    story.2:
      say: X да=QUESTION | Xb ли=QUESTION | E мачки=cat+DATIVE | V треба=need | S лек=medicine ?
    story.3:
      say: X извините=sorry , | V@verb-first-no-subject не=not знам=know+i .
    story.4:
      say: T увече=in+evening | S Сара=sara | V види=see | O Тома=tom и=and мачку=cat | P у=in башти=garden .
    story.5:
      say: Xc Томе=tom+VOCATIVE , | X да=QUESTION | Xb ли=QUESTION | S ти=you | V храниш=feed | O мачку=cat ?
    story.6:
      say: X да=yes , | L а=and:а | O мачку=cat+ACCUSATIVE | V@verb-before-new-subject храни=feed | S@new-subject-last и=also:и Мија=mia .
    story.7:
      say: X господине_Силва=mr-silva+VOCATIVE , | E мачки=cat+DATIVE | V не=not треба=need | S лекар=doctor !
  questions:
    - Где Сара види мачку? | У башти. | Испод кревета. | Близу реке.
    - Ко храни мачку? | Том и Мија. | Сара и Омар. | Лео и Нина.

family:
  title: Породица
  patterns:
    having-something:
      name: Ко шта има
      shape: S V O
      notes: have-with(имати) object-case(ACCUSATIVE) animate-object
      forms:
        - имам → немам
        - ћерка → имам ћерку
        - брат → имам брата
        - ауто → имам ауто
    whose-it-is:
      name: Чије је шта
      shape: S V мој C
      notes: possessive-agrees owner-before-thing
      forms:
        - мој муж, моја мајка, моје дете
        - Сара → Сарин, Сарина, Сарино
        - Том → Томов, Томова, Томово
  sentences:
    having-something.1:
      say: S Том=tom | V има=have@have-with(имати) | O пса=dog+ACCUSATIVE@animate-object .
      also: (S V O)
      not: пса > пас @animate-object / псу / псом @object-case(ACCUSATIVE)
    having-something.2:
      say: V имам=have+i@have-with(имати) | O старијег=old+COMPARATIVE брата=older-brother:брат+ACCUSATIVE@animate-object .
      also: O V
      not: старијег брата > старији брат @animate-object / старији брата @adjective-agrees / старијег брату @object-case(ACCUSATIVE)
      notes: subject-in-verb
    having-something.3:
      say: X да=QUESTION | Xb ли=QUESTION | V имате=have+you:ви@have-with(имати) | O децу=child+PLURAL+ACCUSATIVE ?
      also: X Xb O V / V Xb O / (V O) ~X ~Xb
    having-something.4:
      say: S [ они=they ] | V имају=have | O ћерку=daughter+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S V O)
      not: ћерку > ћерка / ћерком / ћерко @object-case(ACCUSATIVE)
    having-something.5:
      say: S [ ми=we ] | V немамо=not+have@negative-in-verb | O ауто=car .
      also: (S V O)
      not: немамо > не имамо / имамо не / нисмо имамо @negative-in-verb
    whose-it-is.1:
      say: S ово=this | V је=be | C моја=my@possessive-agrees породица=family .
      also: C V S
      not: моја > мој / моје / моји @possessive-agrees
    whose-it-is.2:
      say: S Омар=omar | V је=be | C Сарин=sara+POSSESSIVE@possessive-agrees муж=husband .
      also:
        - C V S
        - Сарин је муж Омар.
      not: Сарин > Сарина / Сарино @possessive-agrees / Сара @form-of-word(Сара,Сарин)
    whose-it-is.3:
      say: X да=QUESTION | Xb ли=QUESTION | V је=be | S ово=this | C твој=your@possessive-agrees кишобран=umbrella ?
      also: V Xb S C / S V C ~X ~Xb
    whose-it-is.4:
      say: S њена=her@possessive-agrees мајка=mother | V је=be | C медицинска_сестра=nurse .
      also:
        - C V S
        - њена је мајка медицинска сестра.
      not: њена > њен / њено @possessive-agrees / она @form-of-word(она,њена)
    whose-it-is.5:
      say: S наши=our@possessive-agrees родитељи=parent+PLURAL | V имају=have | O фарму=farm+ACCUSATIVE .
      also: (S V O)
      not: наши > наш / наша / наше @possessive-agrees
    story.1:
      say: S Мија=mia | V налази=find:налазити | O фотографију=photo | P у=in књизи=book господина_Силве=mr-silva+GENITIVE@owner-case(GENITIVE) .
    story.2:
      say: P на=on фотографији=photo | V је=be | S млад=young човек=man:човек | Pb на=on мотору=motorcycle .
    story.3:
      say: X да=QUESTION | Xb ли=QUESTION | V је=be | S ово=this | C ваш=your:ваш син=son ?
    story.4:
      say: X не=no , | C то=that | V сам=be | S@new-subject-last ја=i !
    story.5:
      say: S мотор=motorcycle | V је=be | P у=in мојој=my гаражи=garage , | L2 а=and:а | V2 имам=have+i | O2 и=also:и кључ=key .
      clauses: 2=main
    story.6:
      say: V@verb-first-in-question имате=have+you:ви | Xb ли=QUESTION | T данас=today | O времена=time+GENITIVE ?
    story.7:
      say: T поподне=afternoon | S комшије=neighbor | V виде=see | O Мију=mia и=and господина_Силву=mr-silva | P на=on мотору=motorcycle !
  questions:
    - Где Мија налази фотографију? | У књизи. | У торби. | У гаражи.
    - Ко је човек на фотографији? | Господин Силва. | Син господина Силве. | Сарин муж.

at-home:
  title: Код куће
  patterns:
    describing-things:
      name: Какво је шта
      shape: S V C
      notes: adjective-agrees clitic-second
      forms:
        - чист, чиста, чисто
        - хладан, хладна, хладно
        - пешкир је чист → пешкири су чисти
    what-is-there:
      name: Чега где има
      shape:
        - P је S
        - P нема O
      notes: place-first new-subject-last absence-with(нема) negation-case(GENITIVE)
      forms:
        - млеко → нема млека
        - вода → нема воде
  sentences:
    describing-things.1:
      say: S кухиња=kitchen | V је=be | C мала=small+FEMININE@adjective-agrees .
      also: C V S
      not: мала > мали / мало / мале @adjective-agrees
    describing-things.2:
      say: S вода=water | V је=be | C хладна=cold+FEMININE@adjective-agrees .
      also: C V S
      not: хладна > хладан / хладно / хладни @adjective-agrees
    describing-things.3:
      say: S ваша=your:ваш кућа=house | V је=be | C прелепа=beautiful@adjective-agrees !
      also:
        - C V S
        - ваша је кућа прелепа!
    describing-things.4:
      say: X да=QUESTION | Xb ли=QUESTION | V су=be | S пешкири=towel+PLURAL | C чисти=clean+PLURAL@adjective-agrees ?
      also: X Xb V C S / S V C / C V S ~X ~Xb
      not: чисти > чист / чисте / чиста @adjective-agrees
    describing-things.5:
      say: M@detail-before-description веома=very | V сам=be+i | C уморна=tired+FEMININE@form-matches-speaker .
      also: C V M
      not: веома сам уморна > сам веома уморна @clitic-second / веома сам уморан / веома сам уморно @form-matches-speaker
    what-is-there.1:
      say: P у=in башти=garden | V је=be>exist@existence-with(је) | S@new-subject-last [ једно=one ] дрво=tree .
      also: S V P
      not: у башти је > је у башти @clitic-second / у башти су @verb-agrees / у башту је @location-case(LOCATIVE)
    what-is-there.2:
      say: P на=on полици=shelf | V су=be>exist@existence-with(су) | S@new-subject-last шоље=cup+PLURAL .
      also: S V P
      not: на полици су > су на полици @clitic-second / на полици је @verb-agrees / на полицу су @location-case(LOCATIVE)
    what-is-there.3:
      say: X да=QUESTION | Xb ли=QUESTION | P у=in купатилу=bathroom | V постоји=exist@existence-with(постоји) | S@new-subject-last туш=shower ?
      also: X Xb (S V P) / V Xb (S P) / P V S / V (S P) ~X ~Xb
    what-is-there.4:
      say: P у=in фрижидеру=fridge | V нема=not+have>not+exist@absence-with(нема) | O@existing-thing-after-verb млека=milk+GENITIVE@negation-case(GENITIVE) .
      also: (P V O)
      not: нема млека > нема млеко @negation-case(GENITIVE) / не има млека @negative-in-verb / није млека @absence-with(нема)
    what-is-there.5:
      say: P у=in мојој=my соби=room | V је=be>exist@existence-with(је) | S@new-subject-last миш=mouse !
      also:
        - S V P
        - у мојој је соби миш!
    story.1:
      say: S Мијин=mia+POSSESSIVE стан=apartment | V је=be | C леп=nice , | L2 али=but | V2 нема=not+have>not+exist | O2 столица=chair+GENITIVE .
      clauses: 2=main
    story.2:
      say: T данас=today | E јој=she+DATIVE>her | V је=be | S рођендан=birthday , | L2 а=and:а | C2 сама=alone | V2 је=be+she .
      clauses: 2=main
    story.3:
      say: T увече=in+evening | V чује=hear+she | O неку=some буку=noise .
    story.4:
      say: P на=on>at вратима=door | V су=be>exist | S@new-subject-last неки=some људи=people !
    story.5:
      say: S то=that>they | V су=be | C њене=her комшије=neighbor .
    story.6:
      say: S Том=tom | V доноси=bring:доносити | O торту=cake , | L2 а=and:а | S2 свако=everyone:свако | V2 доноси=bring:доносити | O2 столицу=chair .
      clauses: 2=main
    story.7:
      say: T сада=now | V је=be | S стан=apartment | C пун=full , | L2 а=and:а | S2 Мија=mia | V2 је=be | C2 срећна=happy .
      clauses: 2=main
  questions:
    - Ко је на вратима? | Мијине комшије. | Мијини родитељи. | Мијин старији брат.
    - Шта свако доноси? | Столицу. | Шољу. | Књигу.

food:
  title: Храна
  patterns:
    liking-things:
      name: Шта волите
      shape:
        - S V O
        - свиђа E се S
      notes: like-with(волети) liked-thing-is-subject(свиђати_се) experiencer-case(DATIVE)
      forms:
        - волим, волиш, воли, воле
        - ја → свиђа ми се
        - ми → свиђа нам се
    wanting-and-ordering:
      name: Жеље и наручивање
      shape:
        - S V O
        - S бих O , молим вас
      notes: want-with(желети) request-with(бих) object-case(ACCUSATIVE)
      forms:
        - желим, желиш, жели, желите
        - ја бих, ми бисмо
  sentences:
    liking-things.1:
      say: S [ ја=i ] | V волим=like@like-with(волети) | O чоколаду=chocolate+ACCUSATIVE .
      also: (S V O)
      not: чоколаду > чоколада / чоколади / чоколадом @object-case(ACCUSATIVE)
    liking-things.2:
      say: X да=QUESTION | Xb ли=QUESTION | V волиш=like+you@like-with(волети) | O сир=cheese ?
      also: X Xb O V / V Xb O / (V O) ~X ~Xb
    liking-things.3:
      say: S [ моја=my ] ћерка=daughter | V не=not воли=like@like-with(волети) | O поврће=vegetable .
      also: (S V O)
      not: не воли > не свиђа @like-with(волети) / воли не @negation-before-verb / не волим @verb-agrees
    liking-things.4:
      say: V@verb-before-new-subject свиђа=like:свиђати_се@liked-thing-is-subject(свиђати_се) | E нам=we+DATIVE@experiencer-case(DATIVE) | X се=REFLEXIVE | S овај=this ресторан=restaurant .
      also:
        - S E X V
        - овај нам се ресторан свиђа.
      not: свиђа нам се > свиђа се нам @clitic-cluster / свиђамо се @liked-thing-is-subject(свиђати_се) / свиђа нас се @experiencer-case(DATIVE)
    liking-things.5:
      say: S деца=child+PLURAL | V обожавају=love:обожавати@like-with(обожавати) | O сладолед=ice-cream .
      also: (S V O)
      not: обожавају > обожава / обожавати @verb-agrees / се обожавају @word-not-needed(се)
    wanting-and-ordering.1:
      say: S [ ја=i ] | V желим=want@want-with(желети) | O сендвич=sandwich .
      also: (S V O)
      not: желим > жели / желети @verb-agrees / је желим @word-not-needed(је)
    wanting-and-ordering.2:
      say: X да=QUESTION | Xb ли=QUESTION | V желите=want+you:ви@want-with(желети) | O шећер=sugar ?
      also: X Xb O V / V Xb O / (V O) ~X ~Xb
    wanting-and-ordering.3:
      say: S [ она=she ] | V не=not жели=want@want-with(желети) | O пиринач=rice .
      also: (S V O)
      not: не жели > жели не @negation-before-verb / није жели @negation-with(не) / не желим @verb-agrees
    wanting-and-ordering.4:
      say: S ја=i | V@clitic-second бих=CONDITIONAL>want@request-with(бих) | O салату=salad+ACCUSATIVE , | X [ молим_вас=please ] .
      also: X , (S V O / O V S / O V) / (O V S / O V) , X / S V , X , O ~S
      not: ја бих салату > бих ја салату @clitic-second / ја бих салата @object-case(ACCUSATIVE) / ја бисмо салату @verb-agrees
    wanting-and-ordering.5:
      say: S ми=we | V@clitic-second бисмо=CONDITIONAL>want@request-with(бисмо) | O сок=juice , | X [ молим_вас=please ] .
      also: X , (S V O / O V S / O V) / (O V S / O V) , X / S V , X , O ~S
      not: ми бисмо > бисмо ми @clitic-second / ми бих / ми бисте @verb-agrees
    story.1:
      say: S Сара=sara | V је=be | C гладна=hungry | L2 и=and | V2 жели=want | O2 супу=soup .
      clauses: 2=main
    story.2:
      say: S Омар=omar | V кува=cook , | L2 али=but | V2 је=be | S2 његова=his супа=soup | C2 веома=very слана=salty .
      clauses: 2=main
    story.3:
      say: X да=QUESTION | Xb ли=QUESTION | E ти=you+DATIVE | Xc се=REFLEXIVE | V свиђа=like:свиђати_се | S моја=my супа=soup ?
    story.4:
      say: V@verb-before-new-subject свиђа=like:свиђати_се | E ми=i+DATIVE | X се=REFLEXIVE | S чинија=bowl .
    story.5:
      say: S Омар=omar | V проба=taste-verb | O супу=soup | L2 и=and | V2 зове=call | O2 ресторан=restaurant .
      clauses: 2=main
    story.6:
      say: S ми=we | V@clitic-second бисмо=CONDITIONAL>want | O једну=one пицу=pizza , | X молим_вас=please .
    story.7:
      say: S конобар=waiter | T већ=already | V зна=know | O њихову=their адресу=address .
  questions:
    - Шта се Сари свиђа? | Чинија. | Супа. | Хлеб.
    - Шта Омар наручује? | Пицу. | Салату. | Пиринач.

shopping:
  title: Куповина
  patterns:
    what-kind:
      name: Какав, каква, какво
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - нов капут, нова хаљина, нове ципеле
        - бела кошуља → желим белу кошуљу
    counting-and-amounts:
      name: Бројеви и количине
      shape:
        - S V три O
        - S V много O
      notes: number-takes-form(шест,GENITIVE) number-takes-form(много,GENITIVE)
      forms:
        - један капут, два капута, пет капута
        - једна флаша, две флаше, пет флаша
        - новац → мало новца
  sentences:
    what-kind.1:
      say: S [ ја=i ] | V желим=want | O белу=white@adjective-agrees кошуљу=shirt+ACCUSATIVE .
      also: (S V O)
      not: белу > бела / бели / бело @adjective-agrees
    what-kind.2:
      say: E Нини=nina+DATIVE@experiencer-case(DATIVE) | V требају=need | S нове=new@adjective-agrees ципеле=shoe+PLURAL .
      also: (E V S)
      not: нове > нови / нова / ново @adjective-agrees
    what-kind.3:
      say: X да=QUESTION | Xb ли=QUESTION | V имате=have+you:ви | O велику=big@adjective-before-noun кутију=box+ACCUSATIVE ?
      also: X Xb O V / V Xb O / (V O) ~X ~Xb
      not: велику > велика / велики / велико @adjective-agrees
    what-kind.4:
      say: V@verb-before-new-subject свиђа=like:свиђати_се | E јој=she+DATIVE | X се=REFLEXIVE | S црвена=red@adjective-before-noun хаљина=dress .
      also:
        - S E X V
        - црвена јој се хаљина свиђа.
    what-kind.5:
      say: S то=that | V је=be | C добра=good@adjective-agrees цена=price .
      also:
        - C V S
        - добра је то цена.
      not: добра > добар / добро / добру @adjective-agrees
    counting-and-amounts.1:
      say: S Том=tom | V купује=buy:куповати | O три=three парадајза=tomato+GENITIVE@number-takes-form(три,GENITIVE) .
      also: (S V O)
      not: парадајза > парадајз / парадајзи / парадајзе @number-takes-form(три,GENITIVE)
    counting-and-amounts.2:
      say: V@verb-before-new-subject треба=need | E нам=we+DATIVE | S шест=six јаја=egg+PLURAL+GENITIVE@number-takes-form(шест,GENITIVE) .
      also:
        - S E V
        - шест нам јаја треба.
      not: јаја > јаје / јајима / јајету @number-takes-form(шест,GENITIVE)
    counting-and-amounts.3:
      say: V желео=want | Vb бих=CONDITIONAL+i | O две=two@word-agrees-with(две,флаша) флаше=bottle воде=water+GENITIVE@number-takes-form(флаша,GENITIVE) .
      also: O Vb V
      not: две флаше воде > два флаше воде @noun-gender(флаша,FEMININE) / две флаша воде @form-of-word(флаша,флаше) / две флаше вода @number-takes-form(флаша,GENITIVE)
    counting-and-amounts.4:
      say: P у=in овој=this улици=street | V има=have>exist@existence-with(има) | S@existing-thing-after-verb много=many продавница=store+PLURAL+GENITIVE@number-takes-form(много,GENITIVE) .
      also:
        - (P V S)
        - много има продавница у овој улици.
        - продавница има много у овој улици.
        - у овој улици продавница има много.
        - продавница у овој улици има много.
    counting-and-amounts.5:
      say: V имам=have+i | O мало=a-little новца=money+GENITIVE@number-takes-form(мало,GENITIVE) .
      also:
        - O V
        - новца имам мало.
      not: новца > новац / новцу / новцем @number-takes-form(мало,GENITIVE)
    story.1:
      say: S Лео=leo | V жели=want | O нов=new капут=coat .
    story.2:
      say: S он=he и=and Мија=mia | V су=be | P у=in скупој=expensive продавници=store .
    story.3:
      say: S Лео=leo | V проба=try-on | O пет=five црних=black и=and четири=four плава=blue капута=coat .
    story.4:
      say: S ови=this капути=coat | E му=he+DATIVE | X се=REFLEXIVE | V не=not свиђају=like:свиђати_се .
    story.5:
      say: T онда=then | P на=on столици=chair | V види=see | O браон=brown капут=coat .
    story.6:
      say: V хоћу=want:хтети+i | O овај=this прелепи=beautiful капут=coat !
    story.7:
      say: X Лео=leo+VOCATIVE , | S то=that | V је=be | C твој=your стари=old капут=coat .
  questions:
    - Колико црних капута Лео проба? | Пет. | Четири. | Два.
    - Који капут се свиђа Леу? | Његов стари капут. | Плави капут. | Мијин капут.

getting-to-know-you:
  title: Упознавање
  patterns:
    asking-what-who:
      name: Питања „шта“ и „ко“
      shape:
        - шта V S ?
        - ко V O ?
      notes: question-word-first clitic-second
    asking-where-when:
      name: Питања „где“ и „када“
      shape:
        - где V S ?
        - када V S ?
      notes: question-word-first clitic-second
  sentences:
    asking-what-who.1:
      say: O шта=what@question-word-first | V студираш=study+you ?
      not: шта > шта си @word-not-needed(си) / ко @animate-or-thing(ко,шта) / чему @object-case(ACCUSATIVE)
    asking-what-who.2:
      say: M како=how>what@fixed-expression(како_се_зовете) | X се=REFLEXIVE | V зовете=call-name:звати_се+you:ви>your+name ?
      not: како се зовете > шта се зовете @word-for-this-sense(како,шта) / како зовете се @clitic-second / како се зовеш @form-matches-listener
    asking-what-who.3:
      say: C ко=who@animate-or-thing(ко,шта) | V је=be | S она=that:онај висока=tall жена=woman ?
      not: ко је > је ко @question-word-first / кога је @complement-case(NOMINATIVE) / ко @word-needed(је)
    asking-what-who.4:
      say: O шта=what@animate-or-thing(ко,шта) | V значи=mean | S ова=this реч=word ?
      also: O S V
    asking-what-who.5:
      say: S ко=who@animate-or-thing(ко,шта) | V има=have | O питање=question ?
      not: ко > кога / коме @subject-case(NOMINATIVE) / ко је @word-not-needed(је)
    asking-where-when.1:
      say: P где=where@question-word-first | V живиш=live+you ?
      not: где > куда @word-for-this-sense(где,куда) / где си @word-not-needed(си) / у где @word-not-needed(у)
    asking-where-when.2:
      say: T када=when@question-word-first | V почиње=start:почињати | S журка=party ?
      also: T S V
    asking-where-when.3:
      say: P где=where@question-word-first | V је=be | S тоалет=restroom ?
      not: где је тоалет > где тоалет је / је где тоалет @clitic-second / где су тоалет @verb-agrees
    asking-where-when.4:
      say: T када=when@question-word-first | X се=REFLEXIVE | V затвара=close:затварати_се | S библиотека=library ?
      also: T X S V
      not: када се затвара > када затвара се / се када затвара @clitic-second / када се затварају @verb-agrees
    asking-where-when.5:
      say: P где=where@question-word-first | V су=be | S наши=our гости=guest+PLURAL ?
      not: су наши гости > наши гости су @clitic-second / је наши гости @verb-agrees / наши гости @word-needed(су)
    story.1:
      say: S Лео=leo | P у=in возу=train | V разговара=talk | M с=with једном=one женом=woman .
    story.2:
      say: P где=where | V радите=work+you:ви ?
    story.3:
      say: V радим=work+i | P у=in канцеларији=office | Pb близу=near старог=old моста=bridge .
    story.4:
      say: P тамо=there | V ради=work | S@new-subject-last и=also:и моја=my млађа_сестра=younger-sister , | L2 а=and:а | S2 њена=her шефица=boss:шефица | V2 је=be | C2 веома=very строга=strict !
      clauses: 2=main
    story.5:
      say: M како=how>what | X се=REFLEXIVE | V зове=call-name:звати_се>name | S ваша=your:ваш млађа_сестра=younger-sister ?
    story.6:
      say: V зове=call-name:звати_се>her+name | X се=REFLEXIVE | C Мија=mia .
    story.7:
      say: S ја=i | V сам=be | C њена=her веома=very строга=strict шефица=boss:шефица .
  questions:
    - Где је канцеларија? | Близу моста. | Близу библиотеке. | Близу хотела.
    - Ко је жена у возу? | Мијина шефица. | Мијина лекарка. | Мијина комшиница.

in-town:
  title: У граду
  patterns:
    going-and-coming:
      name: Куда и одакле
      shape:
        - S V на P
        - S V у P
        - S V из P
      notes: destination-case(ACCUSATIVE) source-case(GENITIVE)
      forms:
        - на пијаци → на пијацу
        - у Паризу → у Париз → из Париза
    giving-instructions:
      name: Давање упутстава
      shape:
        - V O
        - не V O
      notes: command-form form-matches-listener negative-command-with(не)
      forms:
        - отворити → отвори, отворите
        - погледати → погледај, погледајте
  sentences:
    going-and-coming.1:
      say: S Том=tom | V иде=go | P на=to:на пијацу=market+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also: (S V P)
      not: на пијацу > на пијаца / на пијацом @destination-case(ACCUSATIVE) / пијацу @word-needed(на)
    going-and-coming.2:
      say: S овај=this воз=train | V долази=come:долазити | P из=from Париза=paris+GENITIVE@source-case(GENITIVE) .
      also: (S V P)
      not: Париза > Париз / Паризу / Паризом @source-case(GENITIVE)
    going-and-coming.3:
      say: X да=QUESTION | Xb ли=QUESTION | S овај=this аутобус=bus | V иде=go | P на=to:на@destination-marker(на) аеродром=airport ?
      also: X Xb (S V P) / V Xb (S P) / S (V P) / V S P / P V S ~X ~Xb
    going-and-coming.4:
      say: T суботом=saturday+INSTRUMENTAL | V идемо=go+we | P на=to:на плажу=beach+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also: (T V P)
      not: на плажу > на плажа / на плажом @destination-case(ACCUSATIVE) / у плажу @destination-marker(на)
    going-and-coming.5:
      say: V идем=go+i>walk+i | M пешке=walk+PART | P од=from:од@fixed-pair(од,до) станице=station+GENITIVE до=to:до канцеларије=office+GENITIVE .
      also:
        - (V M P)
        - од станице идем пешке до канцеларије.
        - од станице пешке идем до канцеларије.
        - идем од станице пешке до канцеларије.
        - до канцеларије идем пешке од станице.
        - идем пешке до канцеларије од станице.
      not: станице до канцеларије > станицу до канцеларије @source-case(GENITIVE) / станице до канцеларију / станице до канцеларији @preposition-takes-case(до,GENITIVE)
    giving-instructions.1:
      say: V отворите=open+IMPERATIVE@command-form | O врата=door , | X [ молим_вас=please ] .
      also: X , (V O) / V , X , O / O V , X
      not: отворите > отвори @form-matches-listener / отвориш / отворили @command-form
    giving-instructions.2:
      say: P на=on>at углу=corner | V скрените=turn+IMPERATIVE@command-form | Pb десно=right-direction .
      also: V (P Pb) / P Pb V / Pb V P
      not: скрените > скрени @form-matches-listener / скренеш / скренули @command-form
    giving-instructions.3:
      say: V погледај=look:погледати+IMPERATIVE@command-form | O мапу=map+ACCUSATIVE .
      also: O V
      not: погледај мапу > погледајте мапу @form-matches-listener / погледај мапа / погледај мапи @object-case(ACCUSATIVE)
    giving-instructions.4:
      say: V не=not@negative-command-with(не) заборави=forget+IMPERATIVE | O карту=ticket+ACCUSATIVE !
      also: O V
      not: не заборави > заборави не @negation-before-verb / ниси заборави @negative-command-with(не) / не заборавите @form-matches-listener
    giving-instructions.5:
      say: V сачекајте=wait:сачекати+IMPERATIVE@command-form | P овде=here , | X [ молим_вас=please ] .
      also: X , (V P) / V , X , P / P V , X
    story.1:
      say: S Мија=mia | V иде=go | P у=to:у парк=park | M с=with Томовим=tom+POSSESSIVE псом=dog .
    story.2:
      say: V заборавља=forget:заборављати+she | O пут=way-route до=to:до куће=home | L2 и=and | V2 зове=call | O2 Тома=tom .
      clauses: 2=main
    story.3:
      say: V не=not брини=worry+IMPERATIVE , | V2 прати=follow+IMPERATIVE | O2 пса=dog .
      clauses: 2=main
    story.4:
      say: S пас=dog | V трчи=run | P од=from:од парка=park | Pb до=to:до пијаце=market .
    story.5:
      say: P тамо=there | S пас=dog | V седи=sit | L2 и=and | V2 гледа=look | O2 велику=big кост=bone .
      clauses: 2=main
    story.6:
      say: S Мија=mia | V чека=wait | T десет=ten минута=minute , | L2 а=and:а | T2 онда=then | V2 купује=buy:куповати | O2 кост=bone .
      clauses: 2=main
    story.7:
      say: T сада=now | X се=REFLEXIVE | S пас=dog | V сећа=remember | O пута=way-route до=to:до куће=home !
  questions:
    - Куда пас трчи? | На пијацу. | На станицу. | На плажу.
    - Шта Мија купује? | Кост. | Мапу. | Карту.

free-time:
  title: Слободно време
  patterns:
    being-able:
      name: Шта умете и можете
      shape: S V да Vb
      notes: skill-or-possibility(знати,моћи) verb-form-after(да,PRESENT)
      forms:
        - знам да пливам, знаш да пливаш
        - могу да дођем, можемо да дођемо
    how-often:
      name: Колико често
      shape:
        - S T V O
        - S V O T
      notes: frequency-before-verb present-for-habit
      forms:
        - увек, често, понекад
        - сваки дан, једном недељно
  sentences:
    being-able.1:
      say: S [ ја=i ] | V знам=know>can@skill-or-possibility(знати,моћи) | Vb да=LINKER@verb-linker(да) пливам=swim+i .
      also:
        - V S Vb
        - ја знам пливати.
        - Vb V
        - знам ја пливати.
        - пливати знам.
      not: да пливам > да пливати @verb-form-after(да,PRESENT) / пливам @word-needed(да) / пливам да @verb-linker(да)
    being-able.2:
      say: S Омар=omar | V зна=know>can@skill-or-possibility(знати,моћи) | Vb да=LINKER свира=play-music | O гитару=guitar+ACCUSATIVE .
      also:
        - V S Vb O / O (S V-Vb) / S (O V) Vb
        - Омар зна свирати гитару.
        - Омар зна гитару свирати.
        - Омар гитару зна свирати.
        - зна Омар свирати гитару.
        - гитару зна свирати Омар.
        - гитару Омар зна свирати.
      not: да свира > да свирати @verb-form-after(да,PRESENT) / свира @word-needed(да) / да игра @word-for-this-sense(свирати,играти)
    being-able.3:
      say: X да=QUESTION | Xb ли=QUESTION | V знаш=know+you>can+you@skill-or-possibility(знати,моћи) | Vb да=LINKER плешеш=dance+you ?
      also: V Xb Vb / V Vb ~X ~Xb
    being-able.4:
      say: S [ мој=my ] отац=father | V не=not зна=know>can@skill-or-possibility(знати,моћи) | Vb да=LINKER пева=sing .
      also: V (S Vb)
      not: не зна да пева > зна не да пева @negation-before-verb / не зна пева @word-needed(да) / не знам да пева @verb-agrees
    being-able.5:
      say: V можемо=can+we@skill-or-possibility(знати,моћи) | Vb да=LINKER дођемо=come+we | T сутра=tomorrow .
      also:
        - (V T) Vb
        - можемо да сутра дођемо.
      not: можемо да дођемо > знамо да дођемо @skill-or-possibility(знати,моћи) / можемо дођемо @word-needed(да) / моћи да дођемо @verb-agrees
    how-often.1:
      say: S Лео=leo | T често=often | V путује=travel@present-for-habit .
      also: (S T V)
      not: често > чест / честа @form-needed(ADVERBIAL) / је често @word-not-needed(је)
    how-often.2:
      say: V читам=read+i | T сваки=every@word-agrees-with(сваки,дан) дан=day .
      also: T V
      not: сваки > свака / свако / сваку @word-agrees-with(сваки,дан)
    how-often.3:
      say: T понекад=sometimes | V гледамо=watch+we@present-for-habit | O старе=old филмове=movie+PLURAL .
      also: (T V O)
    how-often.4:
      say: S [ она=she ] | T увек=always | V слуша=listen@present-for-habit | O музику=music+ACCUSATIVE | P у=in ауту=car .
      also: S (T V O P) / (S T P) V O / (S O P) T V / O S T V P / T S V (O P) / P S V T O
      not: слуша музику > је слуша музику @word-not-needed(је) / слушати музику @present-for-habit / слуша на музику @verb-takes-direct-object(слушати)
    how-often.5:
      say: S [ оне=they+FEMININE ] | V играју=play | O тенис=tennis | T једном=once недељно=every+week@form-of-word(недеља,недељно) .
      also: (S V O T)
      not: једном недељно > један недељно @form-of-word(један,једном) / једном недеља / једном недељу @form-of-word(недеља,недељно)
    story.1:
      say: S Нина=nina | T често=often | V иде=go | P на=to:на реку=river , | L2 али=but | V2 не=not зна=know>can | V2b да=LINKER плива=swim .
      clauses: 2=main
    story.2:
      say: S господин_Силва=mr-silva | P тамо=there | V плива=swim | T свако=every јутро=morning .
    story.3:
      say: V@verb-first-in-question можете=can+you:ви | Xb ли=QUESTION | L да=LINKER | O ме=i+ACCUSATIVE | Vb научите=teach ?
    story.4:
      say: X да=yes , | L али=but | E@experiencer-first и=also:и мени=i+DATIVE | V треба=need | S помоћ=help-noun – | V2 не=not знам=know+i>can+i | V2b да=LINKER шаљем=send:слати | O2 фотографије=photo .
      clauses: 2=main
    story.5:
      say: V вежбају=practice-verb+they | M заједно=together | T сваке=every суботе=saturday .
    story.6:
      say: T сада=now | S Нина=nina | V зна=know>can | Vb да=LINKER плива=swim .
    story.7:
      say: L@linker-opens-sentence а=and:а | S господин_Силва=mr-silva | T сваки=every дан=day | V шаље=send:слати | O двадесет=twenty фотографија=photo своје=his:свој@own-possessive(свој) мачке=cat+GENITIVE !
  questions:
    - Колико често Нина и господин Силва вежбају заједно? | Сваке суботе. | Сваког јутра. | Недељом.
    - Шта је на фотографијама господина Силве? | Његова мачка. | Његова башта. | Река.
