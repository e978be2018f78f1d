understatement:
  title: Астарлап айту
  patterns:
    double-negative:
      name: Терістеу арқылы растау
      shape:
        - S C+сыз емес
        - S C емес
      notes: double-negative negation-with(емес)
      forms:
        - негізсіз → негізсіз емес
        - бейхабар → бейхабар емеспіз
        - әдеттен тыс → әдеттен тыс емес
    dry-irony:
      name: Кекесінмен сөйлеу
      shape:
        - O+ды C деу қиын
        - S C бола қоймас
      notes: understatement-with(деу_қиын) understatement-with(бола_қоймас)
      forms:
        - тыныш → тыныш деуге келмейді
        - дәлел → дәлел бола қоймас
  sentences:
    double-negative.1:
      say: T2 жылдың=year+GENITIVE бұл=this мезгілінде=time:мезгіл+at | S2 бағалардың=price+PLURAL+GENITIVE | V2 құбылуы=fluctuate+VERBAL_NOUN | C әдеттен_тыс=unusual [ нәрсе=thing ] | X емес=not@double-negative .
      clauses: 2=S
      also:
        - S2 T2 V2 C X
        - S2 V2 T2 C X
      not: емес > жоқ @negation-with(емес) / емеспіз / емессіз @word-agrees-with(емес,құбылуы)
    double-negative.2:
      say: E ұсынысыңыздың=proposal+your+GENITIVE | S жақсы_жағы=merit [ да=also ] | V жоқ=exist+not>without+be | X емес=not@double-negative , | L2 бірақ=but | E2 [ оған=it+DATIVE ] | S2 шынайырақ=realistic+more бюджет=budget | V2 керек=need .
      clauses: 2=main
      not: жоқ емес > емес жоқ @negation-after-denied / жоқ жоқ @negation-with(емес) / жоқ емессіз @word-agrees-with(емес,жақсы_жағы)
    double-negative.3:
      say: S екі=two отбасының=family+GENITIVE татуласуы=reconciliation | T қазір=now де=even:де | C болмайтын=happen+not>impossible нәрсе=thing | X емес=not@double-negative .
      also: T S C X
    double-negative.4:
      say: S [ мен=i ] | O2 студент=student кезімді=times-period+my>year | V2 сағынбаймын=nostalgia:сағыну+not+i | L2 деп=that-clause+QUOTATIVE | V айта=say | Vb алмаймын=can:алу+not+i@double-negative .
      clauses: 2=O
      also: O2 V2 L2 S V Vb
    double-negative.5:
      say: S [ біз=we ] | M мұндай=such ауыр=arduous сапардың=journey+GENITIVE қауіптерінен=risk+PLURAL+ABLATIVE | C бейхабар=unaware | X емеспіз=not+we@double-negative .
      also: M S C X
      not: бейхабар емеспіз > емеспіз бейхабар @negation-after-denied / бейхабар жоқпыз @negation-with(емес) / бейхабармыз емес @person-ending-on(емес)
    dry-irony.1:
      say: T2 бір=one аптада=week+in | O2 үш=three қолшатыр=umbrella | V2 жоғалту=lose+INFINITIVE | C мүлтіксіз=infallible жадтың=memory+GENITIVE дәлелі=proof | V бола=be | Vb қоймас=AUXILIARY+not>hardly-ironic@understatement-with(бола_қоймас) .
      clauses: 2=S
      not: бола қоймас > болу қоймас / болады қоймас @verb-form-before(қоймас,CONVERB) / қоймас бола @helper-after-verb
    dry-irony.2:
      say: O әуежай=airport мен=and:мен тас_жолдың=highway+GENITIVE арасындағы=between қонақүйімізді=hotel+our+ACCUSATIVE | C тыныш=tranquil | V деуге=say:деу+DATIVE>be | X [ мүлде=completely>anything-but ] | Vb келмейтін=fit:келу+not+PAST>anything-but@understatement-with(деуге_келмейді) .
      also: O X C V Vb
    dry-irony.3:
      say: X хабарламаңа=message+your+DATIVE қарағанда=judging-by , | S қысқа=short>brevity жазу=write+VERBAL_NOUN | C [ сенің=your ] басты=main:басты>great-degree артықшылығың=strong-point+your | V бола=be | Vb қоймас=AUXILIARY+not>exactly+not@understatement-with(бола_қоймас) .
      also:
        - S , X , C V Vb
        - сенің хабарламаңа қарағанда, қысқа жазу басты артықшылығың бола қоймас.
        - X , C S V Vb
    dry-irony.4:
      say: O екі=two сәбіз=carrot бен=and:бен [ бір=one ] суық=cold картопты=potato+ACCUSATIVE | C салтанатты=opulent кешкі_ас=dinner | V деу=say:деу>be қиын=difficult>hardly-ironic@understatement-with(деу_қиын) .
      not: деу қиын > дейді қиын / деп қиын / қиын деу @fixed-expression(деу_қиын)
    dry-irony.5:
      say: O [ оның=her ] техникалық=technical жаргонға=jargon+DATIVE толы=full түсіндірмесін=explanation+ACCUSATIVE | R жаңадан_бастаушыға=beginner+to | C пайдалы=helpful | V деу=say:деу>be қиын=difficult>anything-but@understatement-with(деу_қиын) еді=PAST .
      also:
        - техникалық жаргонға толы оның түсіндірмесін жаңадан бастаушыға пайдалы деу қиын еді.
        - R O C V
      not: деу қиын > дейді қиын / деп қиын / қиын деу @fixed-expression(деу_қиын)
    story.1:
      say: T бірнеше=several сағаттық=hour тынымсыз=painstaking еңбектен=work-noun:еңбек+ABLATIVE кейін=after | S Омар=omar | R Сараға=sara+to | O қап-қара=black+completely туған_күн=birthday тортын=cake+ACCUSATIVE | V ұсынды=serve+PAST .
    story.2:
      say: O мұны=this+ACCUSATIVE>it | C жауһар=masterpiece | V деу=say:деу>be қиын=difficult>hardly-ironic , | L2 бірақ=but | S2 ортасы=middle | C2 мүлде=entirely:мүлде дәмсіз=flavor+without де=also:де | X2 емес=not .
      clauses: 2=main
    story.3:
      say: S ызалы=indignant Омар=omar | O бір=one тілім=slice | V кеспек=cut+VOLITIONAL болды=be+PAST>try , | L2 бірақ=but>and | S2 пышақ=knife | V2 сынып=break-intransitive қалды=AUXILIARY+PAST .
      clauses: 2=main
    story.4:
      say: T сосын=then | S Том=tom | S2 Сара=sara | T2 бір=one апта=week бұрын=ago>beforehand | V2 тапсырыс_берген=order+PARTICIPLE | O мінсіз=impeccable тортты=cake+ACCUSATIVE | V алып=take>with келді=arrive+PAST .
      clauses: 2=in-O
    story.5:
      say: X@address-first жаным=soul+my>dear+my , | T он=ten жыл=year отасқаннан=marriage:отасу+ABLATIVE кейін=after | S бұл=this апат=calamity | C мүлде=wholly күтпеген=unexpected жағдай=situation | V емес=not еді=be+PAST .
  questions:
    - Омар бір тілім кеспек болғанда не болды? | Пышақ сынып қалды. | Тәрелке түсіп кетті. | Ол саусағын кесіп алды.
    - Том тортты неге әкелді? | Сара тапсырыс берген еді. | Омар көмек сұраған еді. | Торт мейрамханада артылып қалған еді.

speeches:
  title: Шешендік сөз
  patterns:
    rhetorical-question:
      name: Жауап күтпейтін сұрақ қою
      shape:
        - қайсымыз V+мадық ?
        - M+дан не пайда ?
        - шынымен … ма ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: Қарама-қарсы ойларды теңестіру
      shape:
        - S C , ал S C
        - M емес , M V
      notes: parallel-halves whereas-with(ал) negation-after-denied
  sentences:
    rhetorical-question.1:
      say: O2 қиын=difficult істі=task:іс+ACCUSATIVE | V2 кейінге_қалдыруға=postpone+INFINITIVE+DATIVE | S қайсымыз=which:қайсы+we>who+we | V қызықпадық=temptation:қызығу+not+PAST>succumb+temptation@rhetorical-question ?
      clauses: 2=O
      also: S O2 V2 V
      not: қызықпадық > қызықпадық па @word-not-needed(па) / қызықпадым / қызықпадың @verb-agrees
    rhetorical-question.2:
      say: V3 мұраға_алған=inherit+PARTICIPLE | O2 нәрсеміздің=thing+our+GENITIVE бәрін=everything+ACCUSATIVE | V2 ысырап_етсек=squander+if+we , | S келер_ұрпақ=posterity | M біз=we туралы=about | O не=what@rhetorical-question | V ойлайды=think ?
      clauses: 3=in-O2
      also:
        - V3 O2 V2 , M S O V
        - S , V3 O2 V2 , M O V
    rhetorical-question.3:
      say: O3 істі=work-noun:іс+ACCUSATIVE | V3 аяғына_жеткізетін=finish:аяғына_жеткізу+PARTICIPLE | S2 табандылық=tenacity | V2 болмаса=be+not+if>without , | M зор=great-degree дарыннан=talent+ABLATIVE | C@focus-last не=what@rhetorical-question пайда=use-benefit ?
      clauses: 3=in-S2
      also: M C , O3 V3 S2 V2
      not: дарыннан > дарынды / дарын / дарынмен @verb-takes-case(не_пайда,ABLATIVE)
    rhetorical-question.4:
      say: S [ мен=i ] | O2 мұндай=such қатыгез=callous қылыққа=behavior:қылық+DATIVE | V2 көз_жұма_қарап=condone+CONVERB , | O өзімді=self+ACCUSATIVE | M қалай=how@rhetorical-question | C дәрігер=doctor деп=QUOTATIVE | V атай=call-name | Vb аламын=can:алу+i ?
      also:
        - (S O2-V2) (O M C / M O C / O C M) V Vb
        - S M O2 V2 , O C V Vb
    rhetorical-question.5:
      say: S [ сіздер=you-plural:сіздер ] | X шынымен=really@rhetorical-question | S2 таза=clean су=water | C2 басқалар=other+PLURAL сияқты=like-similar [ жай=simply:жай ] тауар=commodity [ ғана=only:ғана ] | L2 деп=that-clause+QUOTATIVE | V ойлайсыздар=think+you-plural>believe | Xb ма=QUESTION ?
      clauses: 2=O
      also:
        - (S X S2-C2-L2) V Xb
        - S S2 X C2 L2 V Xb
      not: ма > ме @vowel-harmony / ба / па @form-by-previous-sound(ма)
    balanced-opposites.1:
      say: S сенім=trust-noun | T жылдар=year+PLURAL бойы=throughout>during | V қалыптасады=build:қалыптасу , | L2 бірақ=but@parallel-halves | T2 санаулы=a-few:санаулы секундта=second-time+in | V2 жоғалады=disappear>lose .
      clauses: 2=main
      not: жоғалады > жоғалтады @transitive-pair(жоғалу,жоғалту) / жоғалу / жоғалып @parallel-halves
    balanced-opposites.2:
      say: S атақ=fame | C даңғаза=loud:даңғаза әрі=and:әрі өткінші=ephemeral , | L2 [ ал=whereas@parallel-halves ] | S2 шынайы=genuine достық=friendship | C2 үнсіз=quiet:үнсіз әрі=and:әрі баянды=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - атақ өткінші әрі даңғаза, ал шынайы достық баянды әрі үнсіз.
        - атақ өткінші әрі даңғаза, ал шынайы достық үнсіз әрі баянды.
        - атақ даңғаза әрі өткінші, ал шынайы достық баянды әрі үнсіз.
    balanced-opposites.3:
      say: S [ біз=we ] | O2 өткенді=past-noun+ACCUSATIVE | V2 жоқтауға=lament+so-that | X2 емес=not@parallel-halves , | O3 болашаққа=future+for | V3 дайындалуға=prepare:дайындалу+so-that | V келдік=come+PAST+we .
      also: S O3 V3 V , O2 V2 X2
      not: жоқтауға емес > емес жоқтауға @negation-after-denied / жоқтауға жоқ @negation-with(емес) / жоқтаудан емес @parallel-halves
    balanced-opposites.4:
      say: S [ мен=i ] | M жалғыздықта=solitude+in | O өзімді=self+ACCUSATIVE түсінуді=understand+VERBAL_NOUN , | L [ ал=and:ал@parallel-halves ] | Mb көп=many>companionship ішінде=in | Ob өзгені=other:өзге+ACCUSATIVE түсінуді=understand+VERBAL_NOUN | V үйрендім=learn+PAST+i .
      also:
        - M S O , L Mb Ob V
        - S Mb Ob , L M O V
        - мен жалғыздықта өзімді, ал көп ішінде өзгені түсінуді үйрендім.
        - (S M) O V , L Mb — Ob
        - жалғыздықта мен өзімді, ал көп ішінде өзгені түсінуді үйрендім.
    balanced-opposites.5:
      say: M әр=every жаңа=new доспен=friend+with [ бірге=together ] | S2 қайғымыз=sorrow+our | V2 азайып=diminish+CONVERB@parallel-halves , | S қуанышымыз=joy+our | V көбейеді=multiply .
      also: S2 M V2 , S V
      not: азайып > азаю / азаюға @linking-verb-form(-ып) / азайтып @transitive-pair(азаю,азайту)
    story.1:
      say: S қала=town | O қаңыраған=derelict ескі=old көпірді=bridge+ACCUSATIVE | V бұзбақ=demolish+VOLITIONAL болды=be+PAST>plan-verb , | L2 сондықтан=so | S2 Силва_мырза=mr-silva | V3 сөз=speech сөйлеуге=speak+so-that | V2 орнынан_тұрды=stand-up+PAST .
      clauses: 2=main 3=under-2
    story.2:
      say: T бала=child кезде=when-link>as | P2 сол=that:сол көпірден=bridge+from | V2 балық_аулауды=fish-verb+ACCUSATIVE | S қайсыңыз=which:қайсы+you-plural | V үйренбедіңіз=learn+not+PAST ?
      clauses: 2=O
    story.3:
      say: T жастық_шағымызда=youth+our+in | S ол=it | R бізге=we+DATIVE | V тірек_болды=support:тірек_болу+PAST , | T2 енді=now:енді қартайғанда=old-age:қартаю+when-link | S2 біз=we | R2 оған=it+DATIVE | V2 тірек_болуымыз=support:тірек_болу+we | V2b керек=must .
      clauses: 2=main
    story.4:
      say: T ду=resounding қол_шапалақтан=applause+ABLATIVE кейін=after | S біреу=someone | M2 жөндеуді=repair-noun+ACCUSATIVE жоспарлауға=plan-verb+DATIVE | S2 қанша_уақыт=how-long | V2 кететінін=take-time:кету+that-clause | V сұрады=ask+PAST .
      clauses: 2=O
    story.5:
      say: S Силва_мырза=mr-silva | P сөмкесінен=bag+his+from | T2 жиырма=twenty жыл=year бұрын=earlier | V2 бітіріп=finish қойған=AUXILIARY+PARTICIPLE | O тыңғылықты=meticulous сызбаларын=technical-drawing+PLURAL+ACCUSATIVE | V алып_шықты=take-out+PAST>take .
      clauses: 2=in-O
  questions:
    - Силва мырза тыңдаушылардың есіне нені салды? | Балық аулауды үйренгендерін. | Мектепке жаяу барғандарын. | Үлкен су тасқынын.
    - Оның сөмкесінде не бар еді? | Жөндеу сызбалары. | Әйелінің фотосуреттері. | Көпірдің бір тасы.

contracts:
  title: Келісімшарттар
  patterns:
    rights-and-duties:
      name: Құқықтар мен міндеттерді белгілеу
      shape:
        - S O V+уға құқылы
        - S O V+уға міндетті
      notes: formal-right-with(құқылы) formal-duty-with(міндетті) verb-takes-case(міндетті,DATIVE)
      forms:
        - пайдалану → пайдалануға құқылы
        - сақтау → сақтауға міндетті
        - төлеу → төлеуге тиіс
    remote-condition:
      name: Екіталай жағдайды ескеру
      shape:
        - S V+ған жағдайда , S V
        - S V+а қалса , S V
      notes: remote-condition-with(-ған_жағдайда) remote-condition-with(-а_қалса)
      forms:
        - орындамау → орындамаған жағдайда
        - туындау → туындай қалса
  sentences:
    rights-and-duties.1:
      say: S жалға_алушы=tenant | O бақты=garden+ACCUSATIVE пайдалануға=use+DATIVE | C@complement-after-subject құқылы=entitled@formal-right-with(құқылы) | L және=and | Ob [ оны=it+ACCUSATIVE ] күтіп_ұстауға=maintain+DATIVE | Cb@complement-after-subject міндетті=obliged@formal-duty-with(міндетті) .
      also: жалға алушы бақты күтіп ұстауға міндетті және оны пайдалануға құқылы.
      not: пайдалануға > пайдаланады / пайдалануды / пайдаланудан @verb-takes-case(құқылы,DATIVE)
    rights-and-duties.2:
      say: S барлық=all қызметкер=employee | O2 зертхананың=laboratory+GENITIVE қатаң=stringent қауіпсіздік=safety ережелерін=rule+PLURAL+ACCUSATIVE | V2 сақтауға=adhere+INFINITIVE+DATIVE | C@complement-after-subject міндетті=obliged>require@formal-duty-with(міндетті) .
      clauses: 2=O
      also: O2 (S V2) C
      not: сақтауға > сақтайды / сақтауды / сақтаудан @verb-takes-case(міндетті,DATIVE)
    rights-and-duties.3:
      say: M келісімшарт=contract бойынша=in-accordance-with:бойынша>stipulate | S [ біз=we ] | O әр=every шотты=invoice+ACCUSATIVE | T отыз=thirty күн=day ішінде=within | V төлеуге=pay+DATIVE | Vb тиіспіз=must:тиіс+we@formal-duty-with(тиіс) .
      also:
        - (M S) (O T) V Vb
        - (S O) M T V Vb
    rights-and-duties.4:
      say: M@manner-first жалғыз=sole мұрагер=beneficiary ретінде=as | S [ сіз=you:сіз ] | O2 мұраны=inheritance+ACCUSATIVE | V2 қабылдауға=accept+INFINITIVE+DATIVE | L3 немесе=or | O3 [ одан=it+ABLATIVE ] | V3 бас_тартуға=refuse+INFINITIVE+DATIVE | C@complement-after-subject құқылысыз=entitled+you>right-entitlement+have@formal-right-with(құқылы) .
      clauses: 2=O 3=beside-2
      also: S M O2 V2 L3 O3 V3 C
      not: құқылысыз > құқылымын / құқылысың @word-agrees-with(құқылысыз,сіз) / құқылысіз @vowel-harmony
    rights-and-duties.5:
      say: S әр=every қатысушы=participant | O анонимділікке=anonymity+DATIVE | C@complement-after-subject құқылы=entitled>right-entitlement+have@formal-right-with(құқылы) , | L2 [ ал=and:ал ] | S2 зерттеушілер=researcher+PLURAL | O3 оны=it+ACCUSATIVE | V3 қорғауға=protect+INFINITIVE+DATIVE | C2@complement-after-subject міндетті=obliged>duty@formal-duty-with(міндетті) .
      clauses: 2=main 3=O2
      also: S O C , L2 O3 (S2 V3) C2
    remote-condition.1:
      say: S2 тараптардың=party-contract+PLURAL+GENITIVE бірі=one>any | O2 шарттық=contractual міндеттемелерін=obligation+PLURAL+ACCUSATIVE | V2 орындамаған=fulfill+not+PARTICIPLE | L2 жағдайда=case>if@remote-condition-with(-ған_жағдайда) , | S келісім=agreement | T дереу=immediately | V тоқтатылады=end-verb:тоқтатылу .
      also:
        - (S (S2 O2)-V2-L2) T V
        - S2 O2 V2 L2 , T S V
      not: орындамаған > орындамайды / орындамай / орындамады @verb-form-before(жағдайда,PARTICIPLE)
    remote-condition.2:
      say: S2 [ сіз=you:сіз ] | O2 несиені=loan+ACCUSATIVE | T2 уақытында=on-time | V2 өтемеген=repay+not+PARTICIPLE | L2 жағдайда=case>if@remote-condition-with(-ген_жағдайда) , | S қосымша=additional пайыз=interest-money | V есептеледі=accrue .
      also: (S2 O2 T2) V2 L2 , S V
      not: өтемеген жағдайда > өтемейсіз жағдайда / өтемей жағдайда @verb-form-before(жағдайда,PARTICIPLE) / жағдайда өтемеген @linker-last
    remote-condition.3:
      say: L2 [ алда-жалда=if:алда-жалда>unlikely+case ] | S2 дау=dispute | V2 туындай=arise>case қалса=AUXILIARY+if>unlikely@remote-condition-with(-й_қалса) , | S тәуелсіз=independent сарапшы=expert | V араағайындық_етеді=mediate .
      also:
        - S , L2 S2 V2 , V
        - S2 L2 V2 , S V
      not: туындай қалса > туындау қалса / туындайды қалса @verb-form-before(қалса,CONVERB) / қалса туындай @helper-after-verb
    remote-condition.4:
      say: M2 картинаның=painting+GENITIVE түпнұсқалығына=authenticity+DATIVE | S2 [ қандай_да_бір=any:қандай_да_бір ] күмән=doubt-noun | V2 туындаған=arise+PARTICIPLE | L2 жағдайда=case>if@remote-condition-with(-ған_жағдайда) , | S [ біз=we ] | O толық=whole:толық құнын=price:құн+ACCUSATIVE | V қайтарамыз=refund-verb+we .
      also:
        - картинаның түпнұсқалығына қандай да бір күмән туындаған жағдайда, біз құнын толық қайтарамыз.
        - S M2 S2 V2 L2 O V
        - (M2 S2) V2 L2 , (S O) V
    remote-condition.5:
      say: L2 [ егер=if ] | S2 сатып_алушылар=buyer+PLURAL | O2 мәміледен=sale:мәміле+ABLATIVE | V2 бас_тарта=withdraw қалса=AUXILIARY+if@remote-condition-with(-а_қалса) , | O кепілақысынан=deposit+their+ABLATIVE | M біржола=irrevocably | V айырылады=forfeit .
      also: ((L2 S2) O2 V2 , / L2 O2 V2 , S2) (O M) V
    story.1:
      say: O2 мысығын=cat+his+ACCUSATIVE | R2 Мияға=mia+to | V2 қалдырмас=leave-behind | L2 бұрын=before , | S Силва_мырза=mr-silva | R оған=she+to | O егжей-тегжейлі=detailed келісімшарт=contract | V ұстатты=hand-verb+PAST .
    story.2:
      say: S мысық=cat | O диванда=sofa+on жатуға=lie+DATIVE | C@complement-after-subject құқылы=entitled , | L2 ал=and:ал | S2 сіз=you:сіз | O3 таңғы_асты=breakfast+ACCUSATIVE | T3 сағат=oclock бесте=five+at | V3 беруге=give+INFINITIVE>serve | C2@complement-after-subject міндеттісіз=obliged+you .
      clauses: 2=main 3=O2
    story.3:
      say: S2 сіз=you:сіз | V2 оянбаған=wake-up+not+PARTICIPLE | L2 жағдайда=case>if , | S мысық=cat | O наразылығын=grievance+its+ACCUSATIVE | M кідіріссіз=delay+without | V білдіреді=express .
    story.4:
      say: S Мия=mia | M2 ыждағатпен=diligently | V2 бағынып=obey+CONVERB , | T бір=one апта=week бойы=throughout>whole | Tb бірде-бір_рет=never:бірде-бір_рет | V кешікпеді=late:кешігу+not+PAST .
    story.5:
      say: S2 Силва_мырза=mr-silva | V2 оралғанда=return+when-link , | S Мияның=mia+GENITIVE>her аң-таң=astonished болған=be клиенттері=client+PLURAL | R оған=he+DATIVE | O3 келісімшартты=contract+ACCUSATIVE | V3 ұзартыңызшы=prolong+please | L3 деп=QUOTATIVE | V жалынды=beg+PAST .
      clauses: 3=O
  questions:
    - Келісімшарт Мияны не істеуге міндеттеді? | Таңғы асты сағат бесте беруге. | Бақты суаруға. | Күнде кешке қоңырау шалуға.
    - Клиенттер келісімшарттың ұзартылғанын неге қалады? | Мия ақыры кешікпейтін болды. | Мия бағасын түсірді. | Оларға мысықпен ойнаған ұнады.

research:
  title: Зерттеу
  patterns:
    to-what-extent:
      name: Бір нәрсенің қаншалықты рас екенін айту
      shape:
        - S+ның қаншалықты V+атынын V
        - қаншалықты V+са , соншалықты C
      notes: extent-with(қаншалықты) subject-as-owner
      forms: қаншалықты әсер етеді? → қаншалықты әсер ететінін
    denying-an-inference:
      name: Асығыс қорытындыны терістеу
      shape:
        - S … дегенді білдірмейді
        - … деп қорытынды жасауға болмайды
      notes: deny-inference-with(дегенді_білдірмейді) content-before-verb
      forms:
        - дұрыс → дұрыс дегенді білдірмейді
        - дұрыс → дұрыс деген сөз емес
  sentences:
    to-what-extent.1:
      say: S зерттеу=study-noun | S2 ұйқы=sleep-noun тапшылығының=lack-noun+GENITIVE | O2 танымдық=cognitive қабілетке=ability+DATIVE | M2 қаншалықты=extent:қаншалықты@extent-with(қаншалықты) | V2 әсер_ететінін=affect+that-clause | V қарастырады=examine:қарастыру .
      clauses: 2=O
      also: (S S2-(O2 M2)-V2) V
      not: әсер_ететінін > әсер_етеді / әсер_ететін @indirect-question-with(-етінін) / әсер_ететіні @object-case(ACCUSATIVE)
    to-what-extent.2:
      say: S2 шудың=noise+GENITIVE | O2 киттердің=whale+PLURAL+GENITIVE қарым-қатынасына=communication+DATIVE | M2 қаншалықты=extent:қаншалықты@extent-with(қаншалықты) | V2 кедергі_келтіретінін=hinder+that-clause | S [ біз=we ] | T әлі=yet | V білмейміз=know+not+we .
      clauses: 2=O
      also: (S2-(O2 M2)-V2 S T) V
      not: шудың > шуды / шуға / шудан @subject-as-owner
    to-what-extent.3:
      say: S2 гипотезаны=hypothesis+ACCUSATIVE тексеру=test-verb+VERBAL_NOUN | M2 қаншалықты=extent:қаншалықты | C2 мүмкін=possible>can | V2 болса=be+CONDITIONAL , | S [ ол=it ] | M соншалықты=so-degree:соншалықты>extent@extent-with(қаншалықты_…_соншалықты) ғана=only:ғана | C пайдалы=useful .
      also:
        - M2 S2 C2 V2 , S M C
        - гипотезаны қаншалықты тексеру мүмкін болса, ол соншалықты ғана пайдалы.
    to-what-extent.4:
      say: S [ мен=i ] | S2 [ өз=own ] қасаң_түсініктерімнің=preconception+PLURAL+my | O2 нәтижелерді=result+PLURAL+ACCUSATIVE | M2 қаншалықты=extent:қаншалықты>degree@extent-with(қаншалықты) | V2 бұрмалай=skew | V2b алатынын=can:алу+that-clause | V жете_бағаламаппын=underestimate+EVIDENTIAL+i .
      clauses: 2=O
      also: (S S2-(O2 M2)-V2-V2b) V
    to-what-extent.5:
      say: S болжамдарыңыздың=forecast:болжам+PLURAL+your дәлдігі=accuracy | O жергілікті=local метеорологиялық=meteorological деректерге=data+DATIVE | M қаншалықты=extent:қаншалықты@extent-with(қаншалықты) | C@complement-after-subject тәуелді=depend:тәуелді ?
      also:
        - S M O C
        - O S M C
      not: деректерге > деректерді / деректерде / деректер @verb-takes-case(тәуелді,DATIVE)
    denying-an-inference.1:
      say: S екі=two нәрсенің=thing+GENITIVE арасындағы=between корреляция=correlation | S2 бірі=one | O2 екіншісіне=second+DATIVE>other | V2 себеп_болады=cause | L2 дегенді=that-clause:деген+QUOTATIVE | V білдірмейді=mean+not@deny-inference-with(дегенді_білдірмейді) .
      clauses: 2=O
      not: дегенді > дегенге / дегеннен / деген @object-case(ACCUSATIVE)
    denying-an-inference.2:
      say: O2 теорияны=theory+ACCUSATIVE | S2 көрнекті=eminent профессордың=professor+GENITIVE | V2 қолдауы=support+VERBAL_NOUN | S3 [ ол=it ] | C3 дұрыс=correct | L3 дегенді=that-clause:деген+QUOTATIVE | V білдірмейді=mean+not@deny-inference-with(дегенді_білдірмейді) .
      clauses: 2=S 3=O
      also: S2 O2 V2 S3 C3 L3 V
      not: дұрыс дегенді > дегенді дұрыс @quotative-after-quote(дегенді) / дұрыс дегенге / дұрыс деген @object-case(ACCUSATIVE)
    denying-an-inference.3:
      say: S өзгеріс=change-noun | V байқалмайды=imperceptible:байқалмау дерлік=almost , | L2 бірақ=but | S2 [ бұл=this ] | O3 оны=it+ACCUSATIVE | V3 елемеуге=ignore | V3b болады=may-allowed>can | L3 деген=that-clause:деген+QUOTATIVE | C2 сөз=word>follow-logically | X2 емес=not@deny-inference-with(деген_сөз_емес) .
      clauses: 2=main 3=in-C2
      also:
        - бұл өзгеріс байқалмайды дерлік, бірақ оны елемеуге болады деген сөз емес.
        - өзгеріс дерлік байқалмайды, бірақ бұл оны елемеуге болады деген сөз емес.
    denying-an-inference.4:
      say: S2 бұл=this жәдігерлердің=artifact+PLURAL+GENITIVE | P2 осы_жерден=here:осы_жер+from | V2 табылуы=find+PASSIVE+VERBAL_NOUN | S3 [ олардың=they+GENITIVE ] | P3 осында=here | V3 жасалғанын=make+PASSIVE+that-clause | V дәлелдемейді=prove+not@deny-inference-with(дәлелдемейді) .
      clauses: 2=S 3=O
      also: P2 S2 V2 S3 P3 V3 V
    denying-an-inference.5:
      say: M мұндай=such мардымсыз=meager дәлелге=evidence+DATIVE сүйеніп=rely>from , | S2 бұл=this тағамдық_қоспа=food-additive | C2 зиянсыз=harmless | L2 деп=that-clause+QUOTATIVE | V қорытынды_жасауға=conclude+DATIVE | Vb болмайды=may-allowed+not>can+not@deny-inference-with(қорытынды_жасауға_болмайды) .
      clauses: 2=O
      also: S2 C2 L2 M V Vb
      not: зиянсыз деп > деп зиянсыз @quotative-after-quote(деп) / зиянсыз деу / зиянсыз дейді @that-clause-with(деп)
    story.1:
      say: S Нина=nina | S2 түстің=color+GENITIVE | O2 аралардың=bee+PLURAL+GENITIVE мінез-құлқына=behavior+DATIVE | M2 қаншалықты=extent:қаншалықты | V2 ықпал_ететінін=influence-verb+that-clause | V өлшеп=measure жүрді=AUXILIARY+PAST .
      clauses: 2=O
    story.2:
      say: S оның=her нәтижелері=result+PLURAL | C күмәнсіз=unequivocal | V көрінді=seem+PAST , | L2 өйткені=because | S2 аралардың=bee+PLURAL бәрі=all:бәрі>every дерлік=almost | P2 Сараның=sara+GENITIVE шарбағының=fence+GENITIVE қасындағы=next-to көк=blue гүлдерге=flower+PLURAL+to | V2 ұшатын=fly+PAST+HABITUAL .
    story.3:
      say: S2 олардың=they+GENITIVE | P2 сонда=there | V2 жиналуы=gather+VERBAL_NOUN | O3 көк=blue түсті=color+ACCUSATIVE | V3 артық_көретінін=prefer+that-clause | V дәлелдемейді=prove+not .
      clauses: 2=S 3=O
    story.4:
      say: L сөйтсе=turn-out:сөйтсе , | S Сараның=sara+GENITIVE кішкентай=small қызы=daughter | R араларға=bee+PLURAL+to | M жасырын=surreptitiously | O қантты=sugar су=water | V беріп=give>serve жүріпті=AUXILIARY+EVIDENTIAL .
    story.5:
      say: S Нина=nina | O2 әдістемесін=methodology+her+ACCUSATIVE | V2 қайта_қарап=revise+CONVERB , | P жарияланған=publish+PASSIVE мақаласында=article+in | R ең=most жас=young әріптесіне=colleague+her+to | V алғыс_айтты=thank+PAST .
  questions:
    - Аралар шарбақтың қасына неге жиналды? | Бір бала оларға қантты су берген. | Олар көк гүлді артық көрген. | Ол жерде жел болмаған.
    - Нина мақаласында кімге алғыс айтты? | Сараның қызына. | Өз профессорына. | Силва мырзаға.

diplomacy:
  title: Мәмілегерлік
  patterns:
    softened-disagreement:
      name: Сыпайы қарсылық білдіру
      shape:
        - … ма деймін
        - … , бірақ … сияқты
      notes: soften-with(ма_деймін) soften-with(сияқты)
      forms:
        - әсер етеді → әсер етпес пе екен
        - растамайды → растамайтын сияқты
    tactful-refusal:
      name: Әдеппен бас тарту
      shape: V+са да , өкінішке қарай , S V+а алмайды
      notes: tactful-refusal-with(өкінішке_қарай) although-with(-са_да)
      forms:
        - бас тартамын → бас тартуға мәжбүрмін
        - қабылдамаймыз → қабылдай алмаймыз
  sentences:
    softened-disagreement.1:
      say: X айыпқа_бұйырмаңыз=with-all-due-respect , | S2 бұл=this тәсіл=tactic | M2 біршама=somewhat | V2 кері_әсер_етпес=counterproductive+not | X2 пе=QUESTION>whether [ екен=PRESUMPTIVE>may ] | V деймін=say:деу+i>wonder@soften-with(пе_екен_деймін) .
      clauses: 2=O
      also:
        - S2 , X , M2 V2 X2 V
        - X , S2 M2 V2 X2 ? ~V
      not: пе екен > ме екен / бе екен @form-by-previous-sound(пе) / па екен @vowel-harmony
    softened-disagreement.2:
      say: O ренішіңді=frustration+your+ACCUSATIVE | V түсінемін=understand+i , | L2 бірақ=but | S3 оның=he+GENITIVE | M3 қаскөйлікпен=malice+with | V3 әрекет_еткеніне=act+that-clause | S2 [ мен=i ] | C2@complement-after-subject сенімді=certain | X2 емеспін=not+i@soften-with(сенімді_емеспін) .
      clauses: 2=main 3=O2
      also: (S2 O V , L2 / O V , L2 S2) S3 M3 V3 C2 X2
    softened-disagreement.3:
      say: S сенікі=your:сенікі>you | C дұрыс=right-person | V болуы=be | Vb әбден_мүмкін=quite-possibly+may , | L2 бірақ=but | S2 жұмсағырақ=gentle+more>conciliatory+more сөйлеу_мәнері=tone | R2 [ бізге=we+DATIVE ] | M2 көбірек=more | V2 көмектеспес=help+not пе=QUESTION еді=AUXILIARY@soften-with(-пес_пе_еді) ?
      clauses: 2=main
      also: S C V Vb , L2 R2 S2 M2 V2
      not: көмектеспес пе > көмектеспес ме @form-by-previous-sound(пе) / көмектеспес па @vowel-harmony / пе көмектеспес @question-particle-after-focus(пе)
    softened-disagreement.4:
      say: S [ біз=we ] | O мәселеге=matter+DATIVE | M сәл=slightly@soften-with(сәл) басқаша=differently | V қараймыз=look+we>see , | L2 өйткені=because | O2 бізді=we+ACCUSATIVE>our | S2 [ тек=only>sole ] табыстылық=profitability қана=only:ғана>sole | V2 ойландырмайды=think+CAUSATIVE+not>concern+not .
      also: (S O) M V , L2 (O2 S2) V2
    softened-disagreement.5:
      say: X [ бәлкім=perhaps ] , | S [ мен=i ] | V қателесетін=mistaken:қателесу шығармын=PRESUMPTIVE+i , | L2 бірақ=but | S2 бұл=this сандар=figure-number+PLURAL | O2 тұжырымыңызды=claim-noun+your+ACCUSATIVE | V2 растамайтын=substantiate+not | V2b сияқты=seem:сияқты@soften-with(сияқты) .
      clauses: 2=main
      also: (X , S / S , X ,) V , L2 (S2 O2) V2 V2b
      not: растамайтын сияқты > растамай сияқты @verb-form-before(сияқты,PARTICIPLE) / сияқты растамайтын @word-before-word(растамайтын,сияқты) / растамайтын сияқтымын @verb-agrees
    tactful-refusal.1:
      say: O2 жомарт=generous ұсынысыңызды=proposition+your+ACCUSATIVE | M2 [ қанша=how-much>although ] | V2 бағаласам=appreciate+CONDITIONAL+i | L2 да=although:да , | X өкінішке_қарай=unfortunately>regret@tactful-refusal-with(өкінішке_қарай) , | V бас_тартуға=decline+DATIVE | Vb мәжбүрмін=must:мәжбүр+i .
      also: X , O2 M2 V2 L2 , V Vb
      not: бас_тартуға > бас_тартуды / бас_тартудан / бас_тартып @verb-takes-case(мәжбүр,DATIVE)
    tactful-refusal.2:
      say: X өкінішке_қарай=unfortunately>regret@tactful-refusal-with(өкінішке_қарай) , | T биыл=this+year | O2 фестивальдеріңізді=festival+your+ACCUSATIVE | V2 субсидиялауға=subsidize+INFINITIVE+DATIVE | S мүмкіндігіміз=possibility+our>able+we | V жоқ=have+not>be+not .
      also: (X , (T O2) V2 / X , O2 V2 T / T , X , O2 V2 / T O2 V2 , X ,) S V
      not: мүмкіндігіміз жоқ > мүмкіндігіміз емес @absence-with(жоқ) / мүмкіндігіміз жоқпыз @word-never-changes(жоқ) / мүмкіндігімізді жоқ @subject-case(NOMINATIVE)
    tactful-refusal.3:
      say: M сенімдеріңе=trust-noun+your+DATIVE | V тебіреніп=touched:тебірену тұрмын=AUXILIARY+i , | L2 бірақ=but | S2 [ мен=i ] | C2 делдал=intermediary | V2 болмағаным=be+not+i>act | V2b жөн=should>prefer [ шығар=probably:шығар@soften-with(жөн_шығар) ] .
      clauses: 2=main
      also: S2 M V , L2 C2 V2 V2b
    tactful-refusal.4:
      say: S [ мен=i ] | O антологияны=anthology+ACCUSATIVE | M қуана-қуана=gladly | V редакциялар=edit | Vb едім=AUXILIARY+i , | L2 [ бірақ=but ] , | X2 өкінішке_қарай=unfortunately@tactful-refusal-with(өкінішке_қарай) , | S2 кестем=schedule+my | C2 тығыз=dense:тығыз>full .
      clauses: 2=main
      also: (S O M) V Vb , L2 (, X2 , S2 / S2 , X2 ,) C2
    tactful-refusal.5:
      say: R2 болашақ=future-adj ынтымақтастыққа=collaboration+DATIVE | C2 қарсы=averse | V2 болмасақ=be+not+CONDITIONAL+we | L2 та=although:да , | X өкінішке_қарай=unfortunately@tactful-refusal-with(өкінішке_қарай) , | O бұл=this шарттарды=terms+ACCUSATIVE | V қабылдай=accept | Vb алмаймыз=can:алу+not+we .
      also: (R2 C2 V2 L2 , O , X , / X , R2 C2 V2 L2 , O) V Vb
      not: болмасақ та > болмасақ да @form-by-previous-sound(та) / болмасақ те @vowel-harmony / болмау та @verb-form-before(та,CONDITIONAL)
    story.1:
      say: O2 өзін=self+ACCUSATIVE | C2 гитара=guitar виртуозы=virtuoso | V2 санайтын=consider-regard+PARTICIPLE | S Омар=omar | P3 Томның=tom+GENITIVE мейрамханасында=restaurant+in | T3 күнде=every:күнде кешке=evening | V3 ойнауды=play-music+INFINITIVE | V ұсынды=offer+PAST .
      clauses: 2=in-S 3=O
    story.2:
      say: O2 ұсынысыңды=offer-noun+your+ACCUSATIVE | M2 қанша=how-much>although | V2 бағаласам=value-verb+CONDITIONAL+i | L2 да=although:да , | O отбасыңды=family+your+ACCUSATIVE | M сенен=you+ABLATIVE>companionship | V айыра=deprive | Vb алмаймын=can:алу+not+i .
    story.3:
      say: M қамқорлығыңа=thoughtful:қамқорлық+your | V ризамыз=satisfied+we>be , | L2 бірақ=but | S2 сен=you | O2 біздің=our құрбандығымызды=sacrifice+ACCUSATIVE | M2 сәл=slightly | V2 асыра_бағалап=overestimate тұрған=AUXILIARY шығарсың=perhaps:шығар+you .
      clauses: 2=main
    story.4:
      say: S Том=tom | T ақыры=finally | S2 Омардың=omar+GENITIVE мұңды=melancholy әндері=song+PLURAL | T2 бірде=once:бірде | O2 екі=two клиентті=customer+ACCUSATIVE | V2 жылатқанын=cry+CAUSATIVE+that-clause | V мойындады=confess+PAST .
      clauses: 2=O
    story.5:
      say: T енді=now:енді | S Омар=omar | Tb тек=only жабылар_кезде=closing-time+at | V ойнайды=play-music , | L2 ал=and:ал | S2 қонақтар=guest+PLURAL | T2 бірнеше=several минутта=minute+within | V2 тарқап=disperse кетеді=AUXILIARY .
      clauses: 2=main
  questions:
    - Том басында неге келіспеді? | Омардың әндері клиенттерді жылатқан еді. | Омар тым көп ақша сұрады. | Мейрамхана тым кішкентай еді.
    - Қазір Омар қашан ойнайды? | Жабылар кезде. | Түскі ас кезінде. | Тек туған күндерде.

literature:
  title: Әдебиет
  patterns:
    setting-a-scene:
      name: Көріністі суреттеу
      shape:
        - P S V+п тұрды
        - S V+п , S V+п жатты
      notes: place-first linking-verb-form(-п) progressive-with(-п_тұрды)
      forms:
        - жылтырау → жылтырап жатты
        - жаңғыру → жаңғырып тұрды
    foreshadowing:
      name: Алдағы оқиғаны меңзеу
      shape:
        - S+ның V+арын S ол кезде білген жоқ
        - S V+мақ еді
      notes: foreshadow-with(-арын_білген_жоқ) foreshadow-with(-мақ_еді)
      forms:
        - өзгерту → өзгертерін білген жоқ
        - болу → болмақ еді
        - түсіну → түсінетін болады
  sentences:
    setting-a-scene.1:
      say: S2 көл=lake | M2 ай_сәулесімен=moonlight+with | V2 жылтырап=shimmer+CONVERB@linking-verb-form(-п) , | P аңғарда=valley+in | S алыстағы=distant қоңырау=bell [ үні=voice:үн ] | V жаңғырып=echo-verb | Vb тұрды=AUXILIARY+PAST .
      also: (S2 M2) V2 , (P S) V Vb
      not: жылтырап > жылтырау / жылтырауға @linking-verb-form(-п) / жылтыреп @vowel-harmony
    setting-a-scene.2:
      say: P жеміс_бағының=orchard+GENITIVE шетінде=end:шет+at | S2 қиқы-жиқы=rickety ағаш=wooden баспалдағы=staircase+its | V2 бар=exist>with | S сұсты=austere үй=house | V тұрды=stand+PAST .
      clauses: 2=in-S
      also: S2 V2 S P V
      not: шетінде > шеті / шетін / шетінің @location-case(LOCATIVE)
    setting-a-scene.3:
      say: P сыртта=outside-adv | S дауыл=gale | V соғып=blow | Vb тұрды=AUXILIARY+PAST@progressive-with(-ып_тұрды) , | L2 [ ал=whereas>while ] | P2 іште=inside-adv | S2 жолаушылар=traveler+PLURAL | P2b жыпылықтаған=flicker майшамның=candle+GENITIVE айналасында=around | V2 бүрісіп=huddle | V2b отырды=AUXILIARY+PAST .
      clauses: 2=main
      also:
        - (P S) V Vb , L2 (P2 S2 P2b) V2 V2b
        - P S V , L2 (P2 S2 P2b) V2 V2b ~Vb
    setting-a-scene.4:
      say: P ұйқыдағы=sleep-noun+in>sleep қаланың=town+GENITIVE үстінде=over:үстінде , биікте=high-adv>high , | Pb оюлы=ornate темір=iron балконда=balcony+on | S жалғыз=solitary үкі=owl | V қонақтап=perch | Vb отырды=AUXILIARY+PAST@progressive-with(-п_отырды) .
      also:
        - (P S Pb / S P , Pb) V Vb
        - биікте, ұйқыдағы қаланың үстінде, оюлы темір балконда жалғыз үкі қонақтап отырды.
    setting-a-scene.5:
      say: S2 теңіз_суы=tide:теңіз_суы | V2 қайтып=ebb+CONVERB@linking-verb-form(-ып) , | P бос=empty айлақтан=harbor+from | S тұз=salt иісі=smell-noun | V аңқып=smell:аңқу | Vb тұрды=AUXILIARY+PAST .
      also: S2 V2 , S P V Vb
      not: аңқып тұрды > аңқу тұрды / аңқиды тұрды @verb-form-before(тұрды,CONVERB) / тұрды аңқып @helper-after-verb
    foreshadowing.1:
      say: S2 осы=this:осы болмашы_нәрсенің=trifle+GENITIVE | O2 өмірінің=life+her+GENITIVE бағытын=course-direction+ACCUSATIVE | V2 өзгертерін=change+FUTURE+that-clause@foreshadow-with(-ерін_білген_жоқ) | S [ ол=she ] | V білген=know+PARTICIPLE | X жоқ=not:жоқ .
      clauses: 2=O
      also: (S (S2 O2)-V2) V X
      not: өзгертерін > өзгерерін @transitive-pair(өзгеру,өзгерту) / өзгертеді @that-clause-with(-ерін) / өзгертері @object-case(ACCUSATIVE)
    foreshadowing.2:
      say: T талай=many:талай жылдан=year+ABLATIVE кейін=later | S [ ол=he ] | O2 әйелдің=woman+GENITIVE>her жұмбақ=inscrutable күлкісін=smile-noun:күлкі+ACCUSATIVE | V2 есіне_алып=remember:есіне_алу+CONVERB , | O мәнін=meaning+its+ACCUSATIVE | Tb ақыры=finally | V түсінетін=understand болады=AUXILIARY+FUTURE@foreshadow-with(-етін_болады) .
      also: (T S) O2 V2 , (O Tb) V
    foreshadowing.3:
      say: S2 сіркіреген=gentle:сіркіреген жаңбырдың=rain+GENITIVE | O2 ғасыр=century тасқынының=flood:тасқын+GENITIVE | V2 хабаршысы=herald екенін=be+that-clause | T ол_кезде=at-that-time@foreshadow-with(ол_кезде_…_жоқпыз) | S ешқайсымыз=nobody:ешқайсы+we | V сезген=suspect:сезу+PARTICIPLE | X жоқпыз=not:жоқ+we .
      clauses: 2=O
      also: (S2-O2-V2 T S) V X
      not: сезген жоқпыз > сездік / сезгенбіз @negative-concord(ешқайсымыз) / жоқпыз сезген @negation-after-denied
    foreshadowing.4:
      say: S бұл=this>it — | S2 [ олардың=their ] | T2 отбасылары=family+PLURAL+their араздасқанға=rift:араздасу+DATIVE дейін=until>before | M2 бірге=together | V2 өткізген=spend-time+PARTICIPLE>summer | C соңғы=last жазы=summer+their | V болмақ=be+VOLITIONAL | Vb еді=AUXILIARY+PAST@foreshadow-with(-мақ_еді) .
      clauses: 2=in-C
      also: S — T2 S2 M2 V2 C V Vb
      not: болмақ еді > болмек еді @vowel-harmony / болмақ едік @verb-agrees / еді болмақ @helper-after-verb
    foreshadowing.5:
      say: S3 уақыт=time | O3 мені=i+ACCUSATIVE | V3 ақтайтын=vindicate+PARTICIPLE | S күн=day | C әлі=still>eventually алда=ahead:алда@foreshadow-with(әлі_алда_еді) | V еді=be+PAST , | L2 бірақ=but | T2 сол=that:сол кеште=evening+in | S2 ескертуім=warning+my | C2 мазаққа=derision+DATIVE | V2 айналды=become:айналу+PAST>receive .
      clauses: 2=main 3=in-S
      also: (S3 O3) V3 S C V , L2 (T2 S2) C2 V2
    story.1:
      say: O өзенді=river+ACCUSATIVE | S тұман=fog | V басып=press>lie тұрды=AUXILIARY+PAST , | S2 мұңлы=forlorn бір=one жан=soul>figure-person | O2 соңғы=last автобусты=bus+ACCUSATIVE | V2 күтіп=wait отырды=sit+PAST .
      clauses: 2=main
    story.2:
      say: S бұл=this>it — | S3 тоғыз=nine баспа=publisher | V3 қабылдамай=reject қойған=AUXILIARY+already | M2 романын=novel+his ойлап=think>about , | V2 уайымға_батқан=brood+PARTICIPLE | C Лео=leo | V еді=be+PAST .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: S ол=he | T3 бір=one аптаның=week+GENITIVE ішінде=within | V3 қайта=again оралатынын=return+that-clause | V2 білмей=know+not+CONVERB , | O қолжазбаны=manuscript+ACCUSATIVE | P орындықта=bench+on | V қалдырып=leave-behind кетті=AUXILIARY+PAST .
      clauses: 3=O2
    story.4:
      say: S автобус=bus жүргізушісі=driver | O2 оны=it+ACCUSATIVE | V2 тауып=find алып=AUXILIARY+CONVERB , | T3 бір_түнде=overnight | V3 оқып=read шығып=AUXILIARY+CONVERB , | R редактор=editor қызына=daughter+his+to | V берді=give+PAST>hand-verb .
    story.5:
      say: S қолжазба=manuscript>it | M келісімшартпен=contract+with және=and | O2 жалғасын=sequel+ACCUSATIVE | V2 талап_еткен=demand+PARTICIPLE | Mb жүргізушінің=driver+GENITIVE тілхатымен=note+with бірге=together | V оралды=return+PAST .
      clauses: 2=in-Mb
  questions:
    - Лео қолжазбасын қайда қалдырды? | Орындықта. | Автобуста. | Кітапханада.
    - Редактор кім еді? | Жүргізушінің қызы. | Жүргізушінің әйелі. | Мияның құрбысы.

layers:
  title: Қатпарлы ой
  patterns:
    nested-clauses:
      name: Бір ойды екіншісінің ішіне енгізу
      shape: S … V+ған S+ның O V+ғанын V
      notes: nested-clauses relative-before-noun content-before-verb
      forms: мұражай ваза алды → мұражай алған ваза → мұражай алған вазаның көшірме екенін
    the-aside:
      name: Қыстырма ой қосу
      shape: S , … , M V
      notes: aside-after-phrase extra-information
      forms:
        - айта кету керек
        - айтпақшы
        - есіңізде болар
        - асыра айтпаймын
  sentences:
    nested-clauses.1:
      say: R3 бізге=we+to | O3 осы=this:осы көне=antique сағатты=clock+ACCUSATIVE | V3 сатқан=sell+PARTICIPLE@nested-clauses | S2 кісі=man:кісі | O2 [ оның=its ] шығу_тегі=origin туралы=about бүкіл=whole әңгімені=story+ACCUSATIVE | V2 ойдан_шығарған=fabricate | L2 деп=that-clause+QUOTATIVE | V күдіктенемін=suspect+i .
      clauses: 2=O 3=in-S2
      also: O3 R3 V3 S2 O2 V2 L2 V
    nested-clauses.2:
      say: S куратор=curator | S3 мұражай=museum | V3 сатып_алған=buy+PARTICIPLE@nested-clauses | S2 вазаның=vase+GENITIVE | C2 көшірме=copy-imitation | V2 екенін=be+that-clause | V мойындады=admit+PAST .
      clauses: 2=O 3=in-S2
      also: S3 V3 S2 C2 V2 S V
      not: сатып_алған вазаның > вазаның сатып_алған @relative-before-noun / сатып_алды вазаның @relative-by-verb-form(-ған) / сатып_алған вазаға @subject-as-owner
    nested-clauses.3:
      say: T3 кеше=yesterday | S3 жүк_көліктері=truck+PLURAL+their | V3 соқтығысқан=collide+PARTICIPLE@nested-clauses | S2 жүргізушілер=driver+PLURAL | T2 әлі=still | P2 ауруханада=hospital+in | X2 ма=QUESTION>whether , | V білесің=know+you | X бе=QUESTION ?
      clauses: 2=O 3=in-S2
      also: ((T3 S3) V3 S2 T2 P2 X2 , V X / V X , (T3 S3) V3 S2 T2 P2 X2)
    nested-clauses.4:
      say: S3 редакторым=editor+my | C3 артық=superfluous [ деп=QUOTATIVE ] | V3 санаған=consider-regard+PARTICIPLE@nested-clauses | S2 тараудың=chapter+GENITIVE | C2 оқырмандардың=reader+PLURAL+GENITIVE сүйіктісіне=favorite+DATIVE | V2 айналғанына=become:айналу+that-clause | V қуанамын=glad:қуану+i .
      clauses: 2=O 3=in-S2
      not: айналғанына > айналды @that-clause-with(-ғанына) / айналғанын / айналғаны @verb-takes-case(қуану,DATIVE)
    nested-clauses.5:
      say: S дәрігерлер=doctor+PLURAL | M3 тым=too аз=little-amount | V3 ұйықтайтын=sleep+PARTICIPLE@nested-clauses | S2 адамдардың=people+GENITIVE | M2 инфекцияға=infection+to | M2b көбірек=more | C2 бейім=prone | V2 екенін=be+that-clause | V ескертеді=warn .
      clauses: 2=O 3=in-S2
      also: (S M3-V3-S2-(M2 M2b)-C2-V2) V
      not: ұйықтайтын адамдардың > адамдардың ұйықтайтын @relative-before-noun / ұйықтайды адамдардың @relative-by-verb-form(-йтын) / ұйықтайтын адамдардан @subject-as-owner
    the-aside.1:
      say: S шешім=decision , | X@aside-after-phrase айта=say кету=AUXILIARY керек=must , | M тым=too тез=quickly | L [ әрі=and:әрі ] | Mb ешбір=any:ешбір кеңесусіз=consultation+without | V қабылданды=accept+PASSIVE+PAST>make .
      also: (S , X , / X , S) (M L Mb / Mb L M) V
      not: айта кету керек > айтады кету керек / керек айта кету / айту кету керек @fixed-expression(айта_кету_керек)
    the-aside.2:
      say: S ағам=older-brother+my — | X2 айтпақшы=incidentally , | S2 [ ол=he ] | O2 ұзақ=long сөзді=speech+ACCUSATIVE | V2 жек_көреді=hate>abhor@extra-information — | T екі=two сағатқа=hour+DATIVE жуық=almost:жуық | V сөйледі=speak+PAST .
      also:
        - X2 , S — S2 O2 V2 — T V
        - S T V , X2 , S2 O2 V2
    the-aside.3:
      say: S тау=mountain жолы=road , | X@aside-after-phrase есіңізде=remember:есінде+you болар=probably:болар , | T қыста=winter+in | M қатерлілігімен=treacherous:қатерлілік+with | C белгілі=famous:белгілі>notoriously .
      also:
        - X , (S T) M C
        - (T S / S T) , X , M C
      not: есіңізде болар > есіңізді болар / болар есіңізде @fixed-expression(есіңізде_болар) / есіңде болар @form-matches-listener
    the-aside.4:
      say: S [ оның=her ] анасына=mother+her+to ұқсастығы=resemblance , | X@aside-after-phrase асыра_айтпаймын=exaggerate+not+i , | M шынымен=really | C таңғаларлық=uncanny .
      also: (X , S M C / S M C , X)
      not: анасына > анасын / анасынан / анасында @verb-takes-case(ұқсастық,DATIVE)
    the-aside.5:
      say: S [ біздің=our ] әдісіміз=method+our , | L2 [ егер=if ] | O2 [ оны=it+ACCUSATIVE ] | C2 әдіс=method | V2 деуге=call-name:деу | V2b болса=may-allowed+if>can@extra-information , | T басында=at-first | C біршама=rather жүйесіз=haphazard | V еді=be+PAST .
      also:
        - (T S , L2 O2 C2 V2 V2b , / L2 O2 C2 V2 V2b , (S T)) C V
        - (S T) C V , L2 O2 C2 V2 V2b
    story.1:
      say: S Лео=leo | R3 кейіпкерлеріме=character-story+PLURAL+my | V3 арқау_болған=inspire:арқау_болу+PARTICIPLE | S2 достарым=friend+PLURAL+my | O2 өз=own>their бейнелеріне=portrait+PLURAL+DATIVE | V2 ренжиді=resent | L2 деп=that-clause+QUOTATIVE | V қорықты=fear-verb+PAST .
      clauses: 2=O 3=in-S2
    story.2:
      say: S роман=novel , | X@aside-after-phrase мойындау=admit керек=must , | O олардың=their барлық=all оғаш_қылығын=idiosyncrasy+ACCUSATIVE | M егжей-тегжейлі=in-detail | V суреттеген=describe еді=PAST .
    story.3:
      say: O2 Леоны=leo+ACCUSATIVE>his | V2 абыржытып=consternation+CAUSATIVE+CONVERB , | S Новак_ханым=ms-novak — | Sb@aside-after-phrase тәкаппар=haughty патшайымның=queen+GENITIVE түптұлғасы=model-original — | O3 онымен=he+with | V3 кездесуді=meet+INFINITIVE>see | V сұрады=ask-request:сұрау+PAST .
      clauses: 3=O
    story.4:
      say: S3 бәрі=everyone | C3 мінезі=behavior:мінез қиын=difficult | V3 дейтін=call-name:деу+PARTICIPLE | S2 патшайым=queen — | C2 сіздің=your:сіздің жалғыз=sole парасатты=sensible кейіпкеріңіз=character-story | L2 деп=that-clause+QUOTATIVE | V ойлаймын=think+i .
      clauses: 2=O 3=in-S2
    story.5:
      say: T сосын=then | S ол=she | M бір=one ауыз=mouth>word кінә=reproach тақпастан=put:тағу+without , | R Леоға=leo+to>he | O қырық=forty емле=spelling қатесінің=mistake+GENITIVE тізімін=list+ACCUSATIVE | V ұстатты=hand-verb+PAST .
  questions:
    - Новак ханым патшайымды қандай деп санады? | Парасатты. | Қатыгез. | Қызықсыз.
    - Ол Леоға не берді? | Қателер тізімін. | Заңгерінің хатын. | Қолтаңба қоятын кітап.

near-misses:
  title: Қыл үстінде
  patterns:
    deciding-factor:
      name: Бәрін не шешкенін айту
      shape:
        - S болмаса , S V+ар еді
        - S болмағанда , S V+ар еді
      notes: were-it-not-with(болмаса) were-it-not-with(болмағанда) unreal-result-with(-ар_еді)
    on-the-verge:
      name: Болуға шақ қалған іс
      shape:
        - S V+удың аз-ақ алдында тұр
        - S V+ғалы тұр
        - S V+а жаздады
      notes: on-the-verge-with(аз-ақ_алдында) on-the-verge-with(-ғалы_тұр) nearly-with(жаздау)
      forms:
        - күйреу → күйреудің аз-ақ алдында
        - айту → айтқалы тұр
        - жылау → жылап жібере жаздады
  sentences:
    deciding-factor.1:
      say: S2 жыл_сайынғы=annual субсидия=subsidy | V2 болмаса=be+not+if@were-it-not-with(болмаса) , | S театр=theater | T баяғыда=long-ago | V жабылар=close:жабылу | Vb еді=AUXILIARY .
      also: (S , S2 V2 , T / S2 V2 , T S) V Vb
      not: болмаса > болмайды / болмау @were-it-not-with(болмаса) / болса емес @negative-in-verb
    deciding-factor.2:
      say: S2 [ сіздің=your:сіздің ] дана=wise кеңесіңіз=counsel+your | V2 болмағанда=be+not+if@were-it-not-with(болмағанда) , | S [ мен=i ] | O сол=that:сол келісімшартқа=contract+DATIVE | V қол_қояр=sign | Vb едім=AUXILIARY+i .
      also: (S2-V2 S O) V Vb
      not: болмағанда > болмады / болмау @were-it-not-with(болмағанда) / болмагенде @vowel-harmony
    deciding-factor.3:
      say: S2 күнделікті=daily ыдыс=dishes жуу=wash машақаты=drudgery | V2 болмаса=be+not+if@were-it-not-with(болмаса) , | S [ менің=my ] жұмысым=job+my | C мінсіз=perfect | V болар=be | Vb еді=AUXILIARY .
      also: S , S2 V2 , C V Vb
    deciding-factor.4:
      say: S2 қақпашымыздың=goalkeeper+our+GENITIVE таңғаларлық=remarkable ептілігі=agility | V2 болмағанда=be+not+if>without@were-it-not-with(болмағанда) , | S [ біз=we ] | P финалда=final-match+in | V жеңілер=lose-game | Vb едік=AUXILIARY+we .
      also: (S2-V2 S P) V Vb
      not: жеңілер едік > жеңілдік едік @unreal-result-with(-ер_еді) / жеңілер едің @verb-agrees / едік жеңілер @helper-after-verb
    deciding-factor.5:
      say: S2 жасқаншақтығы=timidity+his | V2 болмаса=be+not+if@were-it-not-with(болмаса) , | O [ оның=his ] музыкаға=music+for қабілетін=aptitude+ACCUSATIVE | S бәрі=everyone | V білер=know | Vb еді=AUXILIARY .
      also:
        - S2 V2 , S O V Vb
        - оның жасқаншақтығы болмаса, музыкаға қабілетін бәрі білер еді.
        - оның жасқаншақтығы болмаса, бәрі музыкаға қабілетін білер еді.
    on-the-verge.1:
      say: S2 компания=company | P2 күйреудің=collapse-noun+GENITIVE аз-ақ_алдында=verge@on-the-verge-with(аз-ақ_алдында) | V2 тұрғанда=stand+when-link>be+when-link , | S [ бір=one ] меценат=philanthropist | O [ оның=its ] қарыздарын=debt+PLURAL+ACCUSATIVE | V төледі=pay+PAST .
      also:
        - S2 P2 V2 , O S V
        - S S2 P2 V2 O V
      not: күйреудің > күйреуге / күйреуді / күйреді @postposition-takes-case(алдында,GENITIVE)
    on-the-verge.2:
      say: T бір_кезде=once-formerly>formerly | S бұл=this өзендер=river+PLURAL | T2 қазір=now | P2 жойылудың=extinction+GENITIVE аз-ақ_алдында=verge@on-the-verge-with(аз-ақ_алдында) | V2 тұрған=stand+PARTICIPLE>be | M балықтарға=fish+PLURAL+DATIVE | V толы_болатын=teem+PAST .
      clauses: 2=in-M
      also: (S T T2-P2-V2-M) V
    on-the-verge.3:
      say: S [ мен=i ] | O2 көмекшімді=assistant+my+ACCUSATIVE | V2 сөккелі=rebuke+about-to тұрғанда=AUXILIARY+when-link>verge+when-link@on-the-verge-with(-келі_тұр) , | O өз=own қатемді=mistake+my+ACCUSATIVE | V байқадым=notice+PAST+i .
      also:
        - O2 V2 , S O V
        - S O O2 V2 V
      not: сөккелі > сөкгелі @form-by-previous-sound(-келі) / сөкқалы @vowel-harmony / сөгу @on-the-verge-with(-келі_тұр)
    on-the-verge.4:
      say: T көпжылдық=many+year жорамалдан=conjecture+ABLATIVE кейін=after | S ғалымдар=scientist+PLURAL | P құпияны=mystery+ACCUSATIVE ашудың=unravel+GENITIVE аз-ақ_алдында=verge@on-the-verge-with(аз-ақ_алдында) | V [ тұр=stand>be ] .
      also: S T P V
    on-the-verge.5:
      say: S2 [ оның=she+GENITIVE ] | M2 жаңалыққа=news+DATIVE | V2 шаттанғаны=elated:шаттану | L2 сонша=so-degree+that-clause , | V жылап=cry>tear жібере=AUXILIARY | Vb жаздады=almost:жаздау+PAST>verge@nearly-with(жаздау) .
      not: жібере жаздады > жіберу жаздады / жіберді жаздады @verb-form-before(жаздау,CONVERB) / жаздады жібере @helper-after-verb
    story.1:
      say: S2 Том=tom | V2 ұйықтап=fall-asleep кеткелі=about-to>verge жатқанда=AUXILIARY+when-link , | S иті=dog+his | M жанұшыра=hysterically | V үре=bark | Vb бастады=begin+PAST .
    story.2:
      say: O2 жануарды=animal+ACCUSATIVE | V2 тыныштандыра=calm-verb алмай=can:алу+not+CONVERB>unable , | S ол=he | M амалсыз=reluctantly | O оның=it+GENITIVE соңынан=behind:соңынан | P мейрамханаға=restaurant+to | V еріп=follow барды=go+PAST .
    story.3:
      say: P асүйде=kitchen+in | S ыстық=hot плитаның=stove+GENITIVE үстіндегі=on шарпылған=singe+PASSIVE сүлгі=towel | V тұтанғалы=catch-fire+about-to | Vb тұр=AUXILIARY еді=be+PAST .
    story.4:
      say: S2 ержүрек=heroic иті=dog+his | V2 болмағанда=be+not+if , | S Том=tom | O бәрінен=everything+ABLATIVE | V айырылар=lose:айырылу | Vb еді=AUXILIARY .
    story.5:
      say: L алайда=however | S батыр=hero-brave | O2 плитаны=stove+ACCUSATIVE | V2 елемей=ignore+CONVERB , | O тоңазытқышқа=refrigerator+DATIVE | M мұңая=wistfully | V телміріп=gaze отыр=AUXILIARY еді=PAST .
  questions:
    - Не тұтанғалы тұр еді? | Сүлгі. | Перде. | Мәзір.
    - Итті шын мәнінде не қызықтырды? | Тоңазытқыш. | Түтін. | Сырттағы мысық.

economy:
  title: Сөзді үнемдеу
  patterns:
    leaving-out-repeats:
      name: Қайталанатын сөзді түсіру
      shape: S O , ал S O V
      notes: repeat-left-out parallel-halves verb-last
    former-and-latter:
      name: Аталғандарға ретімен нұсқау
      shape:
        - алғашқысы C , соңғысы C
        - S мен S тиісінше O V
      notes: former-latter-with(алғашқысы,соңғысы) respectively-with(тиісінше)
      forms:
        - алғашқы → алғашқысы
        - соңғы → соңғысы, соңғысын
  sentences:
    leaving-out-repeats.1:
      say: S біреулер=some:біреулер>some+people | O бақытты=happiness+ACCUSATIVE | P тосындықтан=spontaneity+ABLATIVE , | L [ ал=and:ал ] | Sb басқалар=other+PLURAL | Pb мұқият=carefully:мұқият жоспарланған=plan-verb+PASSIVE күн_тәртібінен=routine+ABLATIVE | V табады=find@repeat-left-out .
      also: (S O) P (, L Sb Pb V / V , L Sb — Pb)
      not: күн_тәртібінен > күн_тәртібі / күн_тәртібіне / күн_тәртібінің @parallel-halves
    leaving-out-repeats.2:
      say: E қарындасымның=younger-sister+my+GENITIVE | M ғылымға=science+for , | L [ ал=and:ал ] | Eb менің=i+GENITIVE | Mb аспаздыққа=cooking+for | S икемім=knack+my | V бар=exist>have@repeat-left-out .
      not: аспаздыққа > аспаздықты / аспаздықтан / аспаздықтың @parallel-halves
    leaving-out-repeats.3:
      say: S бірінші=first сыншы=critic | O романды=novel+ACCUSATIVE | C лирикалық=lyrical , | Sb екіншісі=second | Cb сезімге_толы=sentimental , | L [ ал=and:ал ] | Sc үшіншісі=third | Cc жалықтыратын=tedious | V деп=QUOTATIVE атады=call-name+PAST@repeat-left-out .
      also:
        - O S C , Sb Cb , L Sc Cc V
        - (S O) C V , Sb — Cb , L Sc — Cc
    leaving-out-repeats.4:
      say: S [ біз=we ] | R презентацияға=presentation+to | O екі=two сағат=hour , | L [ ал=and:ал ] | Rb сұрақтарға=question+PLURAL+to | Ob он=ten минут=minute қана=only:ғана | V бөлдік=allot+PAST+we@repeat-left-out .
      also:
        - S R O V , L Rb — Ob
        - R S O , L Rb Ob V
        - S O R , L Ob Rb V
      not: сұрақтарға > сұрақтар / сұрақтарды / сұрақтардан @parallel-halves
    leaving-out-repeats.5:
      say: S [ ол=she ] | O2 жиналыстан=meeting+ABLATIVE | V2 жалтару=avoid:жалтару+INFINITIVE | L2 үшін=so-that | O ауруды=illness+ACCUSATIVE | V сылтаурата=feign | Vb алар=can:алу еді=AUXILIARY , | L3 бірақ=but | M3 олай=thus:олай@stand-in-word(олай) | V3 істемеді=do+not+PAST>choose+not .
      clauses: 3=main
      also:
        - O2 V2 L2 S O V Vb , L3 M3 V3
        - O2 V2 L2 O V Vb , L3 S M3 V3
        - S O O2 V2 L2 V Vb , L3 M3 V3
    former-and-latter.1:
      say: "E [ менің=i+GENITIVE ] | S мысығым=cat+my мен=and:мен итім=dog+my | V бар=exist>have : | S2 алғашқысы=former-first@former-latter-with(алғашқысы,соңғысы) | C2 жалқау=lazy , | L3 [ ал=and:ал ] | S3 соңғысы=latter | C3 ширақ=energetic ."
      clauses: 2=main 3=main
      also: "менің итім мен мысығым бар: алғашқысы ширақ, ал соңғысы жалқау."
      not: алғашқысы > алғаш @former-latter-with(алғашқысы,соңғысы) / алғашқысын / алғашқысына @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P негізгі=main ғимарат=building пен=and:пен қосымша_ғимаратта=annex+in | X тиісінше=respectively@respectively-with(тиісінше) | S жиырма=twenty және=and он_екі=twelve бөлме=room | V бар=exist>have .
    former-and-latter.3:
      say: L2 [ егер=if ] | M2 жағымпаздық=flattery пен=and:пен ашық=candid сынның=criticism+GENITIVE бірін=one>between | V2 таңдау=choose | V2b керек=must болса=be+if , | S [ мен=i ] | O соңғысын=latter+ACCUSATIVE@former-latter-with(алғашқысы,соңғысы) | V артық_көремін=prefer+i .
      also: L2 M2 V2 V2b , O S V
      not: соңғысын > соңғысы / соңғысына / соңғы @object-case(ACCUSATIVE)
    former-and-latter.4:
      say: S [ олардың=their ] ұлы=son мен=and:мен қызы=daughter | X тиісінше=respectively@respectively-with(тиісінше) | O зоология=zoology мен=and:мен антропологияны=anthropology+ACCUSATIVE | V оқып=study | Vb жүр=AUXILIARY+PROGRESSIVE .
    former-and-latter.5:
      say: S [ біз=we ] | O ағашты=wood+ACCUSATIVE да=also>both , болатты=steel+ACCUSATIVE да=also>and | V қарастырдық=consider+PAST+we , | L2 бірақ=but | S2 [ тек=only ] соңғысы=latter@former-latter-with(алғашқысы,соңғысы) ғана=only:ғана | C2 жеткілікті=sufficiently берік=durable | V2 болды=be+PAST .
      clauses: 2=main
      also: біз ағашты да, болатты да қарастырдық, бірақ тек соңғысы жеткілікті берік болды.
      not: соңғысы > соңғысын / соңғысына @subject-case(NOMINATIVE) / соңы @word-for-this-sense(соңғысы,соңы)
    story.1:
      say: "S Том=tom мен=and:мен Омар=omar | O сорпа=soup байқауына=contest+DATIVE | V қатысты=take-part+PAST : | S2 алғашқысы=former-first — | M2@manner-after-subject сеніммен=confidently:сеніммен , | S3 соңғысы=latter — | M3@manner-after-subject қателесіп=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Том=tom | O сирек=rare дәмдеуіштердің=spice+PLURAL+GENITIVE қомақты=formidable жиынтығын=collection+ACCUSATIVE , | L ал=and:ал | Sb Омар=omar | Ob жалғыз=sole пияз=onion | V әкелді=bring+PAST .
    story.3:
      say: O2 бәрін=everyone+ACCUSATIVE | V2 таңғалдырып=amazement:таңғалу+CAUSATIVE+CONVERB , | S аспаз=cook-noun бен=and:бен мұғалім=teacher | X тиісінше=respectively | C екінші=second және=and бірінші=first | V орын_алды=finish-rank+PAST .
    story.4:
      say: S Омар=omar | R3 қазыларға=judge-contest+PLURAL+to | O3 Томның=tom+GENITIVE қосалқы=spare кәстрөлін=pot+ACCUSATIVE | V3 апарғанын=carry:апару+that-clause | V2 біліп=know+CONVERB>discover , | V шошып=aghast:шошу кетті=AUXILIARY+PAST .
      clauses: 3=O2
    story.5:
      say: S Том=tom | O өзінен=self+ABLATIVE жеңілгенін=lose-game+ACCUSATIVE | M кеңпейілдікпен=magnanimous:кеңпейілдік+with | V қабылдады=accept+PAST>be , | L2 сондықтан=so | O2 медальді=medal+ACCUSATIVE | S2 өзі=self>he , | O2b гүлді=flower+ACCUSATIVE | S2b Омар=omar | V2 алды=take+PAST>keep .
      clauses: 2=main
  questions:
    - Омар неліктен жеңді? | Қателесіп Томның сорпасын ұсынды. | Сирек дәмдеуіштер қосты. | Қазылар пиязды жақсы көретін.
    - Омарға не қалды? | Гүл. | Медаль. | Кәстрөл.

the-last-word:
  title: Соңғы сөз
  patterns:
    conceding-then-returning:
      name: Уәжді мойындап, өз ойына оралу
      shape:
        - рас , S V , бірақ S V
        - S+ның V+ғаны рас , дегенмен S V
      notes: concede-return-with(рас,бірақ) concede-return-with(рас,дегенмен)
      forms:
        - шаршадың → шаршағаның рас
        - болады → болатыны рас
    all-the-more:
      name: Ойды күшейтетін себепті айту
      shape: S V+ғандықтан , S одан сайын C
      notes: all-the-more-with(одан_сайын) reason-with(-ғандықтан)
      forms:
        - қажет → одан сайын қажет
        - болмады → болмағандықтан
  sentences:
    conceding-then-returning.1:
      say: X рас=admittedly@concede-return-with(рас,бірақ) , | S әдіс=method | C ескірген=outmoded , | L2 бірақ=but | S2 [ ол=it ] | T2 әлі=still [ де=also:де ] | M2 [ басқа=other әдістердің=method+PLURAL ] бәрінен=all:бәрі+than>any+than | M2b жақсы=well | V2 жұмыс_істейді=work-function .
      clauses: 2=main
      also:
        - (X , S / S , X ,) C , L2 (S2 T2 M2) M2b V2
        - S C , X , L2 (S2 T2 M2) M2b V2
      not: бірақ > немесе / әлде / үшін @concede-return-with(рас,бірақ)
    conceding-then-returning.2:
      say: O2 көп=many тапсырманы=task+ACCUSATIVE | V2 автоматтандыруға=automate | V2b болатыны=may-allowed+that-clause>can | C рас=true@concede-return-with(рас,дегенмен) , | L3 дегенмен=but:дегенмен | S3 адам=person>human пайымы=judgment | C3 ең_маңызды=paramount | V3 болып=be қала=remain береді=AUXILIARY .
      clauses: 2=S 3=main
      not: болатыны > болатынын / болатынына / болатынынан @subject-case(NOMINATIVE)
    conceding-then-returning.3:
      say: S [ ол=he ] | C саяқ_адам=recluse | V болуы=be | Vb мүмкін=may@concede-return-with(мүмкін,бірақ) , | L2 бірақ=but | R3 көршіге=neighbor+DATIVE | V3 көмектесуден=help+INFINITIVE+ABLATIVE | T2 ешқашан=never | V2 бас_тартқан=refuse+PARTICIPLE | X2 емес=not .
      clauses: 2=main 3=O2
      also: (S C V Vb , L2 / C V Vb , L2 S) (R3-V3 T2) V2 X2
    conceding-then-returning.4:
      say: S2 [ сенің=you+GENITIVE ] | V2 шаршағаның=tired:шаршау+you+that-clause | C рас=true>concede@concede-return-with(рас,бірақ) , | L3 бірақ=but | S3 бұл=this>that | O3 кемсітетін=disparaging сөздеріңді=remark+PLURAL+your | V3 ақтамайды=excuse-verb+not .
      clauses: 2=S 3=main
      also: шаршағаның рас, бірақ бұл сенің кемсітетін сөздеріңді ақтамайды.
      not: шаршағаның > шаршағаныңды / шаршағаныңа @subject-case(NOMINATIVE) / шаршағаны @subject-as-owner
    conceding-then-returning.5:
      say: X әрине=of-course@concede-return-with(әрине,бірақ) , | S күмәніміз=qualm+our | V болды=be+PAST>have , | L2 бірақ=but | S3 жоспардың=plan+GENITIVE | V3 сәтті_болғаны=succeed+that-clause — | C2 шындық=fact .
      clauses: 2=main 3=S2
      also: (S , X , V / S V , X) , L2 S3 V3 — C2
    all-the-more.1:
      say: V3 үлгі_тұтар=emulate+PARTICIPLE | S2 ешкімі=nobody+her | V2 болмағандықтан=be+not+because>have+because , | S [ оның=her ] жетістігі=success+her | M одан_сайын=all-the-more@all-the-more-with(одан_сайын) | C таңғаларлық=remarkable .
      clauses: 3=in-S2
      also:
        - S V3 S2 V2 M C
        - оның үлгі тұтар ешкімі болмағандықтан, жетістігі одан сайын таңғаларлық.
      not: болмағандықтан > болғандықтан @negative-concord(ешкім) / болмау @reason-with(-ғандықтан) / болмагендіктен @vowel-harmony
    all-the-more.2:
      say: S2 үй=house | C2 балаға=child+DATIVE толы=full | V2 болғандықтан=be+because , | S тыныштық=silence | M одан_сайын=all-the-more@all-the-more-with(одан_сайын) | C үрейлі=unnerving | V еді=be+PAST .
      also: S S2 C2 V2 M C V
      not: одан_сайын > оған_сайын / оны_сайын / онда_сайын @fixed-expression(одан_сайын)
    all-the-more.3:
      say: S2 [ сіздің=your:сіздің>you ] уақытыңыз=time+your | C2 сонша=so-degree тығыз=dense:тығыз>busy | V2 болғандықтан=be+because , | S [ мен=i ] | O келгеніңізді=visit-noun+your+ACCUSATIVE | M одан_сайын=all-the-more@all-the-more-with(одан_сайын) | V бағалаймын=value-verb+i .
      also:
        - (S2-C2-V2 S O) M V
        - уақытыңыз сонша тығыз болғандықтан, мен сіздің келгеніңізді одан сайын бағалаймын.
    all-the-more.4:
      say: S [ бұл=this ] қате=mistake | P2 дәлдік=accuracy туралы=about кітапта=book+in | V2 кездескендіктен=appear:кездесу+because , | M одан_сайын=all-the-more@all-the-more-with(одан_сайын) | C күлкілі=ironic .
      also: P2 V2 , S M C
      not: одан_сайын > оған_сайын / оны_сайын / онда_сайын @fixed-expression(одан_сайын)
    all-the-more.5:
      say: P2 жақын=near-adj маңда=vicinity+in | S2 басқасы=other | V2 болмағандықтан=exist:болу+not+because , | S бұл=this кітапхана=library | E бізге=we+DATIVE | M одан_сайын=all-the-more@all-the-more-with(одан_сайын) | V керек=need .
      also: (P2-S2-V2 S E) M V
    story.1:
      say: P2 қалаға=town+to | V2 келгеніне=arrive+DATIVE | S3 он=ten жыл=year | V3 толғанда=full:толу+when-link>after , | S Мия=mia | O барлық=all досын=friend+her+ACCUSATIVE | P кешкі_асқа=dinner+to | V шақырды=invite+PAST .
      clauses: 2=under-3
    story.2:
      say: X рас=admittedly , | S мен=i | O сіздерді=you-plural:сіздер+ACCUSATIVE | T жиі=often | V күттірдім=wait+CAUSATIVE+PAST+i , | L2 бірақ=but | T2 бүгін_кешке=tonight | M2 бірінші=first болып=be | V2 келдім=arrive+PAST+i .
      clauses: 2=main
    story.3:
      say: P2 мұнда=here:мұнда | M2@manner-before-verb бөтен_адам=stranger болып=be>as | V2 келгендіктен=come+because , | S сіздердің=your:сіздердің достықтарыңыз=friendship | E маған=i+DATIVE | M одан_сайын=all-the-more | C қымбат=precious .
    story.4:
      say: M үнсіз=tacit келісім=agreement бойынша=in-accordance-with:бойынша>by , | S2 Леоның=leo+GENITIVE | O2 оның=her қол_сағатын=watch-noun+ACCUSATIVE | M2 бір=one сағат=hour алға=ahead | V2 қойғанын=set-clock+that-clause | S ешкім=nobody | V ауызға_алмады=mention+not+PAST .
      clauses: 2=O
    story.5:
      say: X қымбатты=dear Мия=mia , | S сіз=you:сіз | T әрқашан=always | Tb уақытында=on-time>punctual | V келе=come>be бермейтін=AUXILIARY+not шығарсыз=may:шығар+you , | L2 бірақ=but | O2 сізді=you:сіз+ACCUSATIVE | T2 қашан_да=always:қашан_да | V2 күтуге=wait-noun+DATIVE тұрарлық=worth .
      clauses: 2=main
  questions:
    - Мия нені тойлап жатты? | Қалаға келгеніне он жыл толғанын. | Туған күнін. | Жаңа студиясын.
    - Ол неліктен бірінші болып келді? | Лео оның сағатын алға қойған еді. | Ол таксимен келген еді. | Басқалар адасып кеткен еді.
