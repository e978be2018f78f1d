imagining:
  title: Қиял
  patterns:
    unreal-condition:
      name: Басқа жағдайды елестету
      shape: егер S V+са , S V+ар еді
      notes: unreal-condition-with(-са) unreal-result-with(-ар_еді)
      forms:
        - алу → алар едім
        - үйрену → үйренер едің
        - қалу → қалмас еді
    making-wishes:
      name: Арман-тілекті айту
      shape:
        - шіркін , S V+са ғой
        - S … V+са екен дейді
      notes: wish-with(-са_ғой) wish-with(-са_екен) verb-form-before(ғой,CONDITIONAL)
      forms:
        - болу → болса ғой
        - көру → көрсем ғой
        - келу → келсе екен
  sentences:
    unreal-condition.1:
      say: L2 [ егер=if ] | S2 уақытым=time+my | C2 көбірек=more | V2 болса=be+if>have@unreal-condition-with(-са) , | O тағы=other:тағы бір=one тіл=language | V үйренер=learn | Vb едім=AUXILIARY+i@unreal-result-with(-ер_еді) .
      also:
        - L2 C2 S2 V2 , O V Vb
        - O V Vb , L2 (S2 C2) V2
      not: үйренер едім > үйрендім едім @unreal-result-with(-ер_еді) / үйренер еді @verb-agrees / едім үйренер @helper-after-verb
    unreal-condition.2:
      say: L2 [ егер=if ] | S2 [ сен=you ] | C2 миллионер=millionaire | V2 болсаң=be+if+you@unreal-condition-with(-са) , | O не=what | V істер=do | Vb едің=AUXILIARY+you@unreal-result-with(-р_еді) ?
      also:
        - (S2 L2 C2 V2 , / L2 C2 V2 , S2) O V Vb
        - O V Vb , L2 S2 C2 V2
        - S2 O V Vb , L2 C2 V2
      not: болсаң > боласың / болар @unreal-condition-with(-са) / болса @verb-agrees
    unreal-condition.3:
      say: L2 [ егер=if ] | S2 жалақымыз=salary+our | C2 жоғарырақ=high+COMPARATIVE | V2 болса=be+if , | O үлкенірек=big+COMPARATIVE пәтер=apartment | V сатып_алар=buy | Vb едік=AUXILIARY+we@unreal-result-with(-ар_еді) .
      also:
        - L2 C2 S2 V2 , O V Vb
        - O V Vb , L2 S2 C2 V2
    unreal-condition.4:
      say: L2 [ егер=if ] | S2 бұл=this туннельдің=tunnel+GENITIVE жарығы=lighting | C2 жақсырақ=good+COMPARATIVE | V2 болса=be+if>have , | S велосипедшілер=cyclist+PLURAL | O өздерін=self+ACCUSATIVE>feel | C қауіпсіз=safe | V сезінер=feel | Vb еді=AUXILIARY@unreal-result-with(-ер_еді) .
      also:
        - S L2 S2 C2 V2 , O C V Vb
        - S O C V Vb , L2 S2 C2 V2
        - егер бұл туннельдің жақсырақ жарығы болса, велосипедшілер өздерін қауіпсіз сезінер еді.
    unreal-condition.5:
      say: L2 [ егер=if ] | S2 аралар=bee+PLURAL | V2 жоғалып=disappear кетсе=AUXILIARY+if , | S өсімдіктің=plant+GENITIVE көп=many түрі=species | V тірі_қалмас=survive+not | Vb еді=AUXILIARY@unreal-result-with(-мас_еді) .
      also:
        - S , L2 S2 V2 , V Vb
        - егер аралар жоғалып кетсе, көп өсімдіктің түрі тірі қалмас еді.
        - S V Vb , L2 S2 V2
      not: тірі_қалмас еді > тірі_қалмар еді @form-of-word(қалар,қалмас) / тірі_қалмас едім @verb-agrees / еді тірі_қалмас @helper-after-verb
    making-wishes.1:
      say: X@response-first [ шіркін=wish:шіркін ] , | T таңертең=morning:таңертең | S қуатым=energy+my | C көбірек=more | V болса=be+CONDITIONAL>have | Xb@particle-last(ғой) ғой=EMPHASIS>wish@wish-with(-са_ғой) !
      also:
        - X , (T (S C) / S T C) V Xb
        - (T (S C) / S T C) V Xb , X
      not: болса ғой > болу ғой / болып ғой @wish-with(-са_ғой) / ғой болса @particle-last(ғой)
    making-wishes.2:
      say: S [ менің=my ] бөлмелесім=roommate+my | M сонша=so-degree қатты=loudly | V қорылдамаса=snore+not+CONDITIONAL | X@particle-last(ғой) ғой=EMPHASIS>wish@wish-with(-са_ғой) !
      not: қорылдамаса > қорылдамау @wish-with(-са_ғой) / қорылдамасам @verb-agrees / қорылдаса емес @negative-in-verb
    making-wishes.3:
      say: S Сара=sara | S2 ауруханадағы=hospital+at кестем=schedule+my | C2 икемдірек=flexible+more | V2 болса=be+CONDITIONAL [ екен=OPTATIVE@wish-with(-са_екен) ] | L2 деп=QUOTATIVE | V армандайды=wish .
      clauses: 2=O
      also: S2 C2 V2 L2 (S V)
    making-wishes.4:
      say: X@response-first [ шіркін=wish:шіркін ] , | S [ сен=you ] | O мына=this:мына кемпірқосақты=rainbow+ACCUSATIVE | M бізбен=we+with [ бірге=together ] | V көрсең=see+CONDITIONAL+you | Xb@particle-last(ғой) ғой=EMPHASIS>wish@wish-with(-сең_ғой) !
      also:
        - X , (S O M) V Xb
        - (S O M) V Xb , X
      not: көрсең > көру @wish-with(-сең_ғой) / көрсе @verb-agrees / көрсаң @vowel-harmony
    making-wishes.5:
      say: S [ сіз=you:сіз ] | T [ кейде=sometimes>ever ] | P2 тыныш=quiet қала_маңында=suburb+in | V2 тұрсам=live+CONDITIONAL+i [ ғой=EMPHASIS@wish-with(-сам_ғой) ] | L2 деп=QUOTATIVE | V армандайсыз=wish+you | X ба=QUESTION ?
      clauses: 2=O
      also: (S T P2-V2-L2) V X
    story.1:
      say: S шаршаған=tired , көңілсіз=gloomy Том=tom | P ыстық=hot асүйінде=kitchen+his+in | O картоп=potato | V аршып=peel | Vb отыр=AUXILIARY+PROGRESSIVE .
    story.2:
      say: X@response-first шіркін=wish:шіркін , | M мейрамхананың=restaurant+GENITIVE орнына=instead-of | S яхтам=yacht+my | V болса=be+CONDITIONAL>have | Xb@particle-last(ғой) ғой=EMPHASIS>wish !
    story.3:
      say: S2 яхтаң=yacht+your | V2 болса=be+if>have , | T күні=day бойы=throughout>all | O не=what | V істер=do | Vb едің=AUXILIARY+you ?
    story.4:
      say: P2 бір=one аралға=island+to | V2 жүзіп=sail барып=go+CONVERB , | R ауыл_тұрғындарына=villager+PLURAL+for | O балық=fish бұқтырмасын=stew+ACCUSATIVE | V пісіріп=cook берер=AUXILIARY | Vb едім=AUXILIARY+i .
    story.5:
      say: X құттықтаймын=congratulations , | S сен=you | T жаңа_ғана=just | O тағы=other:тағы бір=one мейрамхана=restaurant | V аштың=open+PAST+you !
  questions:
    - Том армандап отырып, не істеп жатыр? | Картоп аршып жатыр. | Ыдыс жуып жатыр. | Нан пісіріп жатыр.
    - Том аралда не істер еді? | Жұртқа тамақ пісірер еді. | Жағажайда ұйықтар еді. | Үй салар еді.

regrets:
  title: Өкініш
  patterns:
    unreal-past:
      name: Өткенді басқаша елестету
      shape:
        - егер S V+ғанда , S V+ар еді
        - егер S V+ған болса , S V+ар еді
      notes: unreal-past-with(-ғанда) unreal-past-with(-ған_болса) unreal-result-with(-ар_еді)
      forms:
        - шығу → шыққанымда, шыққан болсам
        - келу → келмегенде
        - үлгеру → үлгерер едім
    past-mistakes:
      name: Не істеу керек болғанын айту
      shape: S O V+уы керек еді
      notes: should-have-with(керек_еді) person-ending-on(оқуым)
      forms:
        - оқу → оқуым керек еді
        - айту → айтпауың керек еді
        - бару → баруым керек пе еді?
  sentences:
    unreal-past.1:
      say: L2 [ егер=if ] | T2 ертерек=early+COMPARATIVE | V2 шыққанымда=leave:шығу+if+i@unreal-past-with(-қанымда) , | O пойызға=train+DATIVE | V үлгерер=catch-transport | Vb едім=AUXILIARY+i .
      also:
        - O L2 T2 V2 V Vb
        - O V Vb , L2 T2 V2
      not: үлгерер едім > үлгердім едім @unreal-result-with(-ер_еді) / үлгерер еді @verb-agrees / едім үлгерер @helper-after-verb
    unreal-past.2:
      say: L2 [ егер=if ] | S2 [ сен=you ] | M2 рецепт=recipe бойынша=in-accordance-with:бойынша | V2 жасағаныңда=make+if+you>follow@unreal-past-with(-ғаныңда) , | S құймақ=pancake | V күймес=burn-intransitive+not | Vb еді=AUXILIARY .
      also:
        - (L2 S2) M2 V2 , S V Vb
        - S , L2 S2 M2 V2 , V Vb
        - S V Vb , L2 S2 M2 V2
      not: күймес еді > күймер еді @form-of-word(күйер,күймес) / күймес едің @verb-agrees / күймеді еді @unreal-result-with(-мес_еді)
    unreal-past.3:
      say: L2 [ егер=if ] | O2 басқа=other бағытты=route+ACCUSATIVE | V2 таңдаған=choose+PARTICIPLE болсақ=AUXILIARY+if+we@unreal-past-with(-ған_болсақ) , | T ертерек=early+COMPARATIVE>soon | V келер=arrive | Vb едік=AUXILIARY+we .
      also: T V Vb , L2 O2 V2
      not: таңдаған болсақ > таңдадық болсақ / таңдау болсақ @unreal-past-with(-ған_болсақ) / болсақ таңдаған @helper-after-verb
    unreal-past.4:
      say: L2 [ егер=if ] | S2 тікұшақ=helicopter | V2 келмегенде=come+not+if@unreal-past-with(-генде) , | S теңізшілер=sailor+PLURAL | V суға_кетер=drown | Vb еді=AUXILIARY .
      also:
        - S , L2 S2 V2 , V Vb
        - S V Vb , L2 S2 V2
    unreal-past.5:
      say: L2 [ егер=if ] | S2 жұмыс_берушісі=employer+her | M2 көбірек=more | V2 төлеген=pay+PARTICIPLE болса=AUXILIARY+if@unreal-past-with(-ген_болса) , | S [ ол=she ] | V жұмыстан_кетер=resign | X@question-particle-after-focus(ме) ме=QUESTION | Vb еді=AUXILIARY ?
      also:
        - S , L2 S2 M2 V2 , V X Vb
        - S V X Vb , L2 S2 M2 V2
    past-mistakes.1:
      say: S [ мен=i ] | O келісімшартты=contract+ACCUSATIVE | M мұқиятырақ=carefully:мұқият+more | V оқуым=read+i | Vb керек=must>should еді=PAST@should-have-with(керек_еді) .
      also: (O S M / S M O) V Vb
      not: оқуым керек еді > оқыдым керек еді @verb-form-before(керек,INFINITIVE) / оқуым еді керек @word-before-word(керек,еді) / оқуы керек еді @verb-agrees
    past-mistakes.2:
      say: S [ сіз=you:сіз ] | O2 бұл=this дәріні=medication+ACCUSATIVE | V2 ішпес=take-medicine | L2 бұрын=before | M дәрігермен=doctor+with | V кеңесуіңіз=consult+you | Vb керек=must>should еді=PAST@should-have-with(керек_еді) .
      also: (S O2-V2-L2 M) V Vb
    past-mistakes.3:
      say: S [ біз=we ] | O бүкіл=all:бүкіл жинаған_ақшамызды=savings+our+ACCUSATIVE | M жиһазға=furniture+DATIVE | V жұмсамауымыз=spend+not+we | Vb керек=must>should еді=PAST@should-have-with(керек_еді) .
      also: (S O M) V Vb
      not: жұмсамауымыз > жұмсамадық / жұмсамаймыз @verb-form-before(керек,INFINITIVE) / жұмсамауы @verb-agrees
    past-mistakes.4:
      say: S өндіруші=manufacturer | R клиенттерге=customer+PLURAL+DATIVE | M ақаулы=faulty кабельдер=cable+PLURAL туралы=about | V ескертуі=warn | Vb керек=must>should еді=PAST@should-have-with(керек_еді) .
      also: (S R M) V Vb
      not: ескертуі керек еді > ескертті керек еді @verb-form-before(керек,INFINITIVE) / ескертуі еді керек @word-before-word(керек,еді) / ескертуім керек еді @verb-agrees
    past-mistakes.5:
      say: S [ мен=i ] | O оның=her сынына=criticism+DATIVE | M сабырлырақ=calmly:сабырлы+more | V жауап_беруім=respond+i | Vb керек=must>should пе=QUESTION еді=PAST@should-have-with(керек_еді) ?
      also: (O S M / S M O) V Vb
    story.1:
      say: S Силва_мырза=mr-silva | P2 ұзақ=long сапардан=trip+from | V2 оралып=return+CONVERB , | O3 бағын=garden+his+ACCUSATIVE | S3 арамшөп=weed | V3 басып=press>full кеткенін=AUXILIARY+that-clause | V көреді=see>find .
      clauses: 3=O
    story.2:
      say: X кешіріңіз=sorry , | O бағыңызды=garden+your+ACCUSATIVE | V қараусыз_қалдырмауым=neglect+not+i | Vb керек=must>should еді=PAST .
    story.3:
      say: T сосын=then | S олар=they | P бұта_қоршаудың=hedge+GENITIVE артынан=behind | O дәу=enormous асқабақ=pumpkin | V тауып=discover алады=AUXILIARY .
    story.4:
      say: S2 мен=i | P2 осында=here | V2 болғанымда=be+if+i , | O бұл=this өсімдікті=plant+ACCUSATIVE | M арамшөппен=weed+with бірге=together | V жұлып_тастар=remove:жұлып_тастау | Vb едім=AUXILIARY+i .
    story.5:
      say: S асқабақ=pumpkin | O жүлде=prize | V алады=get>win , | L2 ал=and:ал | S2 Омар=omar | T2 енді=now:енді | O2 өзін=self+ACCUSATIVE | M2 мақтанышпен=proudly | C2 бағбан=gardener деп=QUOTATIVE | V2 атайды=call-name .
      clauses: 2=main
  questions:
    - Асқабақ қай жерде өсіп тұр? | Бұта қоршаудың артында. | Қақпаның жанында. | Орындықтың астында.
    - Асқабақ неліктен аман қалды? | Омар бақты қараусыз қалдырды. | Омар оны күнде суарды. | Силва мырза оны жауып қойды.

getting-things-done:
  title: Шаруа тындыру
  patterns:
    having-things-done:
      name: Істі біреуге істету
      shape: S O V+тты
      notes: have-done-with(-т) have-done-with(-тыр)
      forms:
        - жөндеу → жөндету
        - аудару → аударту
        - тазалау → тазалату
        - басу → бастыру
    making-and-letting:
      name: Мәжбүрлеу және рұқсат ету
      shape:
        - S R+ға O V+тты
        - S R+ға O V+уға рұқсат етті
      notes: causative-with(-т) permission-with(рұқсат_ету) receiver-case(DATIVE)
      forms:
        - шайнау → шайнату
        - өзгерту → өзгертуге мәжбүрлеу
        - сақтау → сақтауға рұқсат ету
  sentences:
    having-things-done.1:
      say: S [ мен=i ] | O ноутбугімді=laptop+my+ACCUSATIVE | P базардың=market+GENITIVE жанындағы=near дүкенде=store+at | V жөндеттім=repair+CAUSATIVE+PAST+i@have-done-with(-т) .
      also: (S O P) V
      not: жөндеттім > жөнделдім / жөндедірдім @have-done-with(-т) / жөндетті @verb-agrees
    having-things-done.2:
      say: S [ біз=we ] | T келесі=next аптада=week+in | O асүйдің=kitchen+GENITIVE төбесін=ceiling+ACCUSATIVE | V сырлатамыз=paint+CAUSATIVE+we@have-done-with(-т) .
      also: (S T O) V
      not: сырлатамыз > сырланамыз / сырладырамыз @have-done-with(-т) / сырлатады @verb-agrees
    having-things-done.3:
      say: S [ мен=i ] | O дипломымды=diploma+my+ACCUSATIVE | M ағылшын_тіліне=english+into | P қайда=where | V аударта=translate+CAUSATIVE@have-done-with(-т) | Vb аламын=can:алу+i ?
      also:
        - S (O M P) V Vb
        - (O S M / O M S) P V Vb
    having-things-done.4:
      say: S [ сіз=you:сіз ] | T қысқа=winter+DATIVE дейін=until>before | O мұржаңызды=chimney+your+ACCUSATIVE | V тазалатқаныңыз=clean-verb+CAUSATIVE+you@have-done-with(-т) | Vb жөн=should .
      also: (S T O) V Vb
    having-things-done.5:
      say: S Новак_ханым=ms-novak | M конференцияға=conference+for | O жаңа=new кітапшалар=brochure+PLURAL | V бастырды=print:басу+CAUSATIVE+PAST@have-done-with(-тыр) .
      also: M S O V
      not: бастырды > басылды @have-done-with(-тыр) / басдырды @form-by-previous-sound(-тыр) / бастірді @vowel-harmony
    making-and-letting.1:
      say: S клиент=client | R бізге=we+DATIVE | O дизайнды=design+ACCUSATIVE | T үш=three рет=time-occasion | V өзгерткізді=change+CAUSATIVE+PAST@causative-with(-кіз) .
      also:
        - S (R O T) V
        - O S (R T) V
        - R S (O T) V
      not: бізге > біз / бізде / біздің @form-needed(DATIVE)
    making-and-letting.2:
      say: S үй_иесі=landlady | R [ маған=i+DATIVE ] | O2 велосипедімді=bicycle+my+ACCUSATIVE | P2 жертөледе=cellar+in | V2 сақтауға=keep-store+INFINITIVE+DATIVE | V рұқсат_етеді=let@permission-with(рұқсат_ету) .
      clauses: 2=O
      also: (S R (O2 P2)-V2) V
      not: сақтауға > сақтаймын / сақтаудан / сақтауда @verb-takes-case(рұқсат_ету,DATIVE)
    making-and-letting.3:
      say: S бұл=this әуен=melody | T әрқашан=always | O әйелімді=wife+my+ACCUSATIVE | V есіме_түсіреді=remember+CAUSATIVE+i>think@causative-with(-ір) .
      also: (S T O) V
    making-and-letting.4:
      say: R итіңе=dog+your+DATIVE | O кілемді=rug+ACCUSATIVE | V шайнатпашы=chew+let+not+please@permission-with(-т) .
      also: O R V
    making-and-letting.5:
      say: S Сара=sara мен=and:мен Омар=omar | T кеше=yesterday | R қызына=daughter+their+DATIVE | O2 тортты=cake+ACCUSATIVE | V2 безендіруге=decorate+INFINITIVE+DATIVE | V рұқсат_етті=let+PAST@permission-with(рұқсат_ету) .
      clauses: 2=O
      also:
        - (S T) (R O2-V2) V
        - S R T O2 V2 V
        - Омар мен Сара кеше қызына тортты безендіруге рұқсат етті.
        - кеше Омар мен Сара қызына тортты безендіруге рұқсат етті.
        - Омар мен Сара қызына кеше тортты безендіруге рұқсат етті.
      not: безендіруге > безендірді / безендіруден / безендіруде @verb-takes-case(рұқсат_ету,DATIVE)
    story.1:
      say: S Омар=omar | M мектеп=school концертіне=concert+for | O жалғыз=only-adj костюмін=suit+his+ACCUSATIVE | V тазалатады=clean-verb+CAUSATIVE .
    story.2:
      say: P2 үйден=home+from | V2 шықпас=leave:шығу | L2 бұрын=before | S ол=he | R қызына=daughter+his+DATIVE | P3 тізесінде=lap+his+on отырып=sit+CONVERB | O3 шие=cherry | V3 жеуге=eat+INFINITIVE | V рұқсат_етеді=let .
      clauses: 3=O
    story.3:
      say: P пиджагында=jacket+his+on | S қызыл=red дақ=stain | V пайда_болады=appear , | S2 Сара=sara | O2 оны=he+ACCUSATIVE | M2 қимылсыз=still-motionless | V2 тұрғызып=stand+CAUSATIVE қояды=AUXILIARY .
      clauses: 2=main
    story.4:
      say: S Сара=sara>she | M сабырмен=calmly | P дақтың=stain+GENITIVE үстіне=over | O қызғалдақ=tulip | V қадайды=pin-verb .
    story.5:
      say: P концертте=concert+at | S әріптестері=colleague+PLURAL+his | S2 оның=he+GENITIVE | T2 ешқашан=never | C2 мұнша=so-degree:мұнша сәнді=elegant | V2 көрінбегенін=look-seem+not+that-clause | V айтады=say .
      clauses: 2=O
  questions:
    - Дақ неден түседі? | Шиеден. | Қызанақ сорпасынан. | Қызыл бояудан.
    - Сара қандай амал табады? | Дақты жасырады. | Пиджакты жуады. | Біреуден костюм сұрап алады.

cause-and-effect:
  title: Себеп пен салдар
  patterns:
    degree-and-result:
      name: Әсердің қаншалық күшті екенін айту
      shape: S+ның C V+ғаны сонша , S V
      notes: degree-result-with(сонша) subject-as-owner
      forms:
        - қалың болды → қалың болғаны сонша
        - мен шаршадым → шаршағаным сонша
    growing-together:
      name: Қатар өзгеретін екі нәрсе
      shape:
        - S V+ған сайын , S V
        - S неғұрлым C болса , S соғұрлым C болады
      notes: in-step-with(-ған_сайын) the-more-with(неғұрлым,соғұрлым)
      forms:
        - жаттығу → жаттыққан сайын
        - өсу → өскен сайын
  sentences:
    degree-and-result.1:
      say: S2 сорпаның=soup+GENITIVE | C2 тұзды=salty | V2 болғаны=be+PARTICIPLE | L2 сонша=so-degree+that-clause@degree-result-with(сонша) , | O [ оны=it+ACCUSATIVE ] | S ешкім=nobody | V іше=drink>eat | Vb алмады=can:алу+not+PAST .
      also: S2 C2 V2 L2 , S O V Vb
      not: болғаны сонша > болып сонша / болу сонша @degree-result-with(-ғаны_сонша) / болғаным сонша @subject-as-owner
    degree-and-result.2:
      say: S2 тұманның=fog+GENITIVE | C2 қалың=dense | V2 болғаны=be+PARTICIPLE | L2 сонша=so-degree+that-clause@degree-result-with(сонша) , | S [ біз=we ] | O көпірді=bridge+ACCUSATIVE | V көре=see | Vb алмадық=can:алу+not+PAST+we .
      also: S2 C2 V2 L2 , O S V Vb
      not: тұманның > тұманды / тұманға / тұманнан @subject-as-owner
    degree-and-result.3:
      say: S2 [ оның=she+GENITIVE ] | M2 сенімді=confidently | V2 сөйлегені=speak+PARTICIPLE | L2 сонша=so-degree+that-clause@degree-result-with(сонша) , | S инвесторлар=investor+PLURAL | O әр=every сөзіне=word+her+DATIVE | V сенді=believe+PAST .
      also:
        - S2 M2 V2 L2 , O S V
        - сенімді сөйлегені сонша, инвесторлар оның әр сөзіне сенді.
      not: сөйлегені > сөйледі / сөйлеп @degree-result-with(-гені_сонша) / сөйлегенім @subject-as-owner
    degree-and-result.4:
      say: S2 күннің=day+GENITIVE | C2 ауыр=exhausting | V2 болғаны=be+PARTICIPLE | L2 сонша=so-degree+that-clause@degree-result-with(сонша) , | S [ мен=i ] | T кешкі_ас=dinner үстінде=on>at | V ұйықтап_қалдым=fall-asleep+PAST+i .
      also: S2 C2 V2 L2 , T S V
    degree-and-result.5:
      say: S2 үміткерлердің=candidate+PLURAL+GENITIVE | C2 көп=many | V2 болғаны=exist:болу+PARTICIPLE | L2 сонша=so-degree+that-clause@degree-result-with(сонша) , | S сұхбаттар=job-interview+PLURAL | T бүкіл=all:бүкіл аптаға=week+DATIVE | V созылды=last-verb+PAST .
      also: S2 C2 V2 L2 , T S V
    growing-together.1:
      say: S [ мен=i ] | M2 [ көбірек=more ] | V2 жаттыққан=practice-verb+PARTICIPLE | L2 сайын=every:сайын>more@in-step-with(-қан_сайын) | M сенімдірек=confidently+more | V сөйлеймін=speak+i .
      also: M2 V2 L2 , S M V
      not: жаттыққан сайын > сайын жаттыққан @linker-last / жаттығамын сайын / жаттығып сайын @verb-form-before(сайын,PARTICIPLE)
    growing-together.2:
      say: S2 несие=loan | M2 неғұрлым=more:неғұрлым@the-more-with(неғұрлым,соғұрлым) | C2 үлкен=big | V2 болса=be+CONDITIONAL , | S ай_сайынғы=monthly төлем=payment | M соғұрлым=so-degree:соғұрлым | C жоғары=high | V [ болады=be ] .
      also: ((S2 M2) C2 / M2 C2 S2) V2 , ((S M) C / M C S) V
      not: болса > болады / болу / болып @verb-form-after(неғұрлым,CONDITIONAL)
    growing-together.3:
      say: O2 көзіңізді=eye+your+ACCUSATIVE | V2 уқалаған=rub+PARTICIPLE | L2 сайын=every:сайын>more@in-step-with(-ған_сайын) , | S [ ол=it>they ] | M қаттырақ=more:қаттырақ | V қышиды=itch .
    growing-together.4:
      say: S2 [ біз=we ] | O2 пластикті=plastic+ACCUSATIVE | X2 неғұрлым=more:неғұрлым>less@the-more-with(неғұрлым,соғұрлым) | M2 аз=little-amount>less | V2 пайдалансақ=use+CONDITIONAL+we , | O қоршаған_ортаға=environment+DATIVE | X соғұрлым=so-degree:соғұрлым | M аз=little-amount>less | V зиян_келтіреміз=harm-verb+we .
      also:
        - (S2 O2 X2) M2 V2 , (O X M / X O M / X M O) V
        - S2 X2 M2 O2 V2 , (O X M / X O M / X M O) V
    growing-together.5:
      say: S2 құрғақшылық=drought | T2 [ ұзаққа=long-time ] | V2 созылған=last-verb+PARTICIPLE | L2 сайын=every:сайын>more@in-step-with(-ған_сайын) , | S бидай=wheat | V қымбаттай=expensive:қымбаттау+become | Vb берді=AUXILIARY+PAST .
      also: S S2 T2 V2 L2 V Vb
      not: созылған сайын > сайын созылған @linker-last / созылды сайын / созылса сайын @verb-form-before(сайын,PARTICIPLE)
    story.1:
      say: S2 Силва_мырзаның=mr-silva+GENITIVE мысығы=cat | P2 қарағайдың=pine-tree+GENITIVE биігіне=high-adv:биік | V2 өрмелеп=climb кеткені=AUXILIARY | L2 сонша=so-degree+that-clause , | O оған=it+DATIVE | S ешкімнің=nobody+GENITIVE қолы=hand | V жетпейді=reach+not .
    story.2:
      say: S2 көршілер=neighbor+PLURAL | M2 қатты=loudly | V2 айқайлаған=shout+PARTICIPLE | L2 сайын=every:сайын>more , | S ол=it | P бұтақтың=branch+GENITIVE бойымен=along | Pb әрі=away>far қарай=toward | V жылжи=crawl:жылжу береді=AUXILIARY .
    story.3:
      say: S Лео=leo | P ағашқа=tree+to | V шығады=climb:шығу , | L2 бірақ=but | V3 қорыққаны=scared:қорқу | L3 сонша=so-degree+that-clause , | V2 қозғала=move | V2b алмай=can:алу+not қалады=AUXILIARY .
      clauses: 2=main 3=under-2
    story.4:
      say: S мысық=cat | V2 есінеп=yawn+CONVERB , | P3 оның=he+GENITIVE үстінен=over | V3 аттап=step-verb:аттау+CONVERB , | M кешкі_асқа=dinner+for | V түсіп=descend кетеді=AUXILIARY .
    story.5:
      say: S Силва_мырза=mr-silva | O2 саты=ladder | V2 әкеліп=bring+CONVERB , | R3 ешбір=any:ешбір журналиске=journalist+to | V3 айтпауға=tell+not+INFINITIVE | V уәде_береді=promise .
      clauses: 3=O
  questions:
    - Лео неге қозғала алмай қалады? | Қорқып кетеді. | Жарақат алады. | Пальтосы ілініп қалады.
    - Соңында саты кімге керек болады? | Леоға. | Мысыққа. | Көршінің баласына.

in-what-order:
  title: Оқиғалардың реті
  patterns:
    earlier-past:
      name: Одан бұрын не болғанын айту
      shape: S V+ғанда , S V+п қойған еді
      notes: earlier-past-with(-ған_еді) compound-verb-nuance(қою)
      forms:
        - жөндеу → жөндеп қойған едік
        - жабылу → жабылып қалған еді
        - түсіну → түсінгенін
    time-limits:
      name: Істің қашан басталып, қашан бітетінін айту
      shape:
        - S V+ысымен , S V
        - S V+ғанша , S V
      notes: as-soon-as-with(-ысымен) until-with(-ғанша) until-with(-майынша)
      forms:
        - аяқталу → аяқталысымен, аяқталған бойда
        - болу → болғанша
        - алу → алмайынша
  sentences:
    earlier-past.1:
      say: S2 [ мен=i ] | P2 елшілікке=embassy+to | V2 жеткенде=reach+when-link , | S [ ол=it ] | T [ әлдеқашан=already ] | V жабылып=close:жабылу қалған=AUXILIARY | Vb еді=AUXILIARY+PAST_PERFECT@earlier-past-with(-ған_еді) .
      also:
        - (S2 P2) V2 , S T V Vb
        - (S2 P2) V2 , S T V ~Vb
      not: қалған еді > қалды еді @earlier-past-with(-ған_еді) / қалған едім @verb-agrees / еді қалған @helper-after-verb
    earlier-past.2:
      say: S Мия=mia | O2 клиенттің=client+GENITIVE сұрағын=question+ACCUSATIVE | V2 қате_түсінгенін=misunderstand+that-clause@earlier-past-with(-ген) | V аңғарды=realize:аңғару+PAST .
      clauses: 2=O
      also:
        - O2 V2 S V
        - O2 S V2 V
    earlier-past.3:
      say: S2 сантехник=plumber | V2 келгенде=arrive+when-link , | S [ біз=we ] | O су_аққан_жерді=leak-noun+ACCUSATIVE | V жөндеп=fix қойған=AUXILIARY+already | Vb едік=AUXILIARY+PAST_PERFECT+we@earlier-past-with(-ған_еді) .
      also: (S2-V2 S O) V Vb
      not: қойған едік > қойдық едік @earlier-past-with(-ған_еді) / қойған еді @verb-agrees / едік қойған @helper-after-verb
    earlier-past.4:
      say: S [ сен=you ] | O2 биологияны=biology+ACCUSATIVE | V2 оқи=study бастағанға=start+DATIVE | L2 дейін=until>before | O микроскоп=microscope | V пайдаланып=use көрген=AUXILIARY+ever | X@question-particle-after-focus(бе) бе=QUESTION | Vb едің=AUXILIARY+PAST_PERFECT+you@earlier-past-with(-ген_еді) ?
      also: O2 V2 L2 S O V X Vb
    earlier-past.5:
      say: S жолаушылар=passenger+PLURAL | M [ қатты=very:қатты ] | V ашуланды=furious:ашулану+PAST , | L2 өйткені=because | S2 [ олардың=their ] заттары=belongings | V2 ғайып_болған=vanish | V2b еді=AUXILIARY+PAST_PERFECT@earlier-past-with(-ған_еді) .
      also: S M V , L2 S2 V2 ~V2b
      not: ғайып_болған еді > ғайып_болды еді @earlier-past-with(-ған_еді) / ғайып_болған едік @verb-agrees / еді ғайып_болған @helper-after-verb
    time-limits.1:
      say: S2 семинар=seminar | V2 аяқталысымен=end-verb+as-soon-as@as-soon-as-with(-ысымен) , | S [ мен=i ] | R [ саған=you+to ] | V қоңырау_шаламын=call+i .
      also: (S2-V2 S R) V
      not: аяқталысымен > аяқталадымен / аяқталу @as-soon-as-with(-ысымен) / аяқталісімен @vowel-harmony
    time-limits.2:
      say: O қоспаны=mixture+ACCUSATIVE | C2 біркелкі=smooth | V2 болғанша=become+until@until-with(-ғанша) | M ақырын=gently | V араластыр=stir+IMPERATIVE .
      also: (O C2-V2 M) V
      not: болғанша > болады дейін / болған @until-with(-ғанша) / болгенше @vowel-harmony
    time-limits.3:
      say: S2 дирижер=conductor | V2 көрінген=appear:көріну+PARTICIPLE | L2 бойда=as-soon-as@as-soon-as-with(-ген_бойда) | S көрермендер=audience+PLURAL | V қол_соға=clap | Vb бастады=begin+PAST .
      also: S S2 V2 L2 V Vb
    time-limits.4:
      say: S [ біз=we ] | O2 төлемді=payment+ACCUSATIVE | V2 алмайынша=receive+until@until-with(-майынша) , | O жобаны=project+ACCUSATIVE | V бастай=start | Vb алмаймыз=can:алу+not+we .
      also: (S O2-V2 O) V Vb
    time-limits.5:
      say: S жаяу_жүргіншілер=pedestrian+PLURAL | S2 бағдаршам=traffic-light | C2 жасылға=green+DATIVE | V2 ауысқанша=change-intransitive:ауысу+until>become+until@until-with(-қанша) | M шыдаммен=patiently | V күтті=wait+PAST .
      also: (S2 C2 V2 , S M / S M S2 C2 V2) V
      not: ауысқанша > ауысғанша @form-by-previous-sound(-қанша) / ауыскенше @vowel-harmony / ауысты @until-with(-қанша)
    story.1:
      say: S Нина=nina | T2 таң=dawn алдында=before:алдында | S2 ноутбугі=laptop+her | M2 кенет=suddenly | V2 бұзылып=break-down қалғанша=AUXILIARY+until | O диплом_жұмысын=thesis+her+ACCUSATIVE | V жазды=write+PAST>work .
    story.2:
      say: S ол=she | T ешқашан=never | O сақтық_көшірме=backup | V жасамаған=make+not еді=PAST_PERFECT , | L2 сондықтан=so | R2 Томға=tom+to | M2 жылап=cry>tear | V2 қоңырау_шалды=call+PAST .
      clauses: 2=main
    story.3:
      say: S Том=tom>he | O2 бұл=this хабарды=news:хабар+ACCUSATIVE | V2 естісімен=hear+as-soon-as , | R оған=she+to | O басып_шығарылған=print+PASSIVE көшірмесін=copy+ACCUSATIVE | V әкелді=bring+PAST .
    story.4:
      say: S Нина=nina>she | T2 жексенбіде=sunday+on | R2 оған=he+to | O2 алғашқы_нұсқасын=draft+ACCUSATIVE | V2 жібергенін=send+that-clause | V ұмытып=forget кеткен=AUXILIARY еді=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: O ештеңе=nothing | V түсінбедім=understand+not+PAST+i , | L2 бірақ=but | O2 оны=it+ACCUSATIVE | R2 әр=every клиентке=customer+to | M2 мақтанышпен=proudly | V2 көрсетіп=show жүрмін=AUXILIARY+PROGRESSIVE+i !
      clauses: 2=main
  questions:
    - Нина нені ұмытып кеткен еді? | Томда алғашқы нұсқа бар екенін. | Құпиясөзін. | Емтихан күнін.
    - Том диплом жұмысын не істеп жүр? | Клиенттерге көрсетіп жүр. | Қателерін түзетіп жүр. | Бетіне рецепт жазып жүр.

making-a-case:
  title: Пікірді дәлелдеу
  patterns:
    adding-a-point:
      name: Күштірек уәж қосу
      shape: S C ғана емес , C да
      notes: not-only-with(ғана_емес,да) particle-after-focus(ғана)
      forms:
        - жайлы → жайлы ғана емес
        - дос → дос қана емес
        - анықтау → анықтап қана қоймай
        - да, де, та, те
    one-or-none:
      name: Екеуінің бірі не ешқайсысы
      shape:
        - не … , не …
        - S да , S да V+мады
      notes: either-or-with(не) neither-nor-with(да_…_да_…_-ма)
      forms:
        - не шай, не кофе
        - шай да, кофе де жоқ
  sentences:
    adding-a-point.1:
      say: S бұл=this пәтер=apartment | C жайлы=cozy ғана=only:ғана емес=not@not-only-with(ғана_емес,де) , | L [ сонымен_қатар=also:сонымен_қатар ] | Cb қолжетімді=affordable [ де=also:де ] .
      also: бұл пәтер қолжетімді ғана емес, сонымен қатар жайлы.
      not: жайлы ғана емес > ғана жайлы емес @particle-after-focus(ғана) / жайлы қана емес @form-by-previous-sound(ғана) / жайлы ғана жоқ @not-only-with(ғана_емес,де)
    adding-a-point.2:
      say: S күн=solar энергиясы=energy:энергия | M көмірден=coal+than | C таза=clean ғана=only:ғана емес=not@not-only-with(ғана_емес,да) , | Cb арзан=cheap [ да=also ] .
      also:
        - S C , M Cb
        - M S C , Cb
        - күн энергиясы көмірден арзан ғана емес, таза да.
    adding-a-point.3:
      say: S [ сіз=you:сіз ] | O2 мәселені=problem+ACCUSATIVE | V2 анықтап=identify қана=only:ғана қоймай=AUXILIARY+not+CONVERB@not-only-with(қана_қоймай,де) , | O шешімін=solution+its+ACCUSATIVE де=also:де | V таптыңыз=find+PAST+you .
      also:
        - O2 V2 , S O V
        - O2 S V2 , O V
      not: анықтап қана > анықтап ғана @form-by-previous-sound(қана) / қана анықтап @particle-after-focus(қана) / анықтау қана @verb-form-before(қана_қоймай,CONVERB)
    adding-a-point.4:
      say: S вакциналар=vaccine+PLURAL | O [ біздің=our ] балаларымызды=child+PLURAL+our ғана=only:ғана емес=not@not-only-with(ғана_емес,да) , | Ob бүкіл=whole қоғамды=community+ACCUSATIVE [ да=also ] | V қорғайды=protect .
      also: O , Ob S V
    adding-a-point.5:
      say: S ол=she — | C [ менің=my ] әріптесім=colleague+my ғана=only:ғана емес=not@not-only-with(ғана_емес,да) , | Cb ең=most жақын=close-adj досым=friend+my [ да=also ] .
      also: ол — әріптесім ғана емес, менің ең жақын досым да.
      not: ғана емес > емес ғана @word-before-word(ғана,емес) / қана емес @form-by-previous-sound(ғана) / ғана жоқ @not-only-with(ғана_емес,да)
    one-or-none.1:
      say: S [ біз=we ] | O конференцияны=conference+ACCUSATIVE | L [ не=either ] | V кейінге_қалдыра=postpone | Vb аламыз=can:алу+we , | L2 не=or:не@either-or-with(не) | M2 онлайн=online | V2 өткізе=hold-event | V2b аламыз=can:алу+we .
      clauses: 2=main
      also:
        - (S O L) (V Vb , L2 M2 V2 V2b / M2 V2 V2b , L2 V Vb)
        - (S O L) (V , L2 M2 V2 / M2 V2 , L2 V) V2b ~Vb
    one-or-none.2:
      say: E [ менің=i+GENITIVE ] | M ұрыс-керіске=argument-quarrel+for | S уақытым=time+my да=also>neither@neither-nor-with(да_…_де_жоқ) , | Sb күшім=strength+my>energy де=also:де>nor | V жоқ=have+not .
      also: (E M) (S , Sb / Sb , S) V
      not: де жоқ > де емес @absence-with(жоқ) / да жоқ @vowel-harmony / те жоқ @form-by-previous-sound(де)
    one-or-none.3:
      say: S [ сіз=you:сіз ] | O өтінішіңізді=application+your+ACCUSATIVE | L [ не=either ] | M онлайн=online , | Lb не=or:не@either-or-with(не) | Mb өзіңіз_келіп=in-person | V тапсыра=submit | Vb аласыз=can:алу+you .
      also:
        - (S O) L (M , Lb Mb / Mb , Lb M) V Vb
        - S L (M , Lb Mb / Mb , Lb M) O V Vb
    one-or-none.4:
      say: O [ менің=my ] шағымыма=complaint+my+DATIVE | S сатушы=seller да=also>neither@neither-nor-with(да_…_де_…_-ме) , | Sb өндіруші=manufacturer де=also:де>nor | V жауап_бермеді=answer+not+PAST .
      also: (O (S , Sb / Sb , S)) V
      not: сатушы да > да сатушы @particle-after-focus(да) / сатушы де @vowel-harmony / сатушы та @form-by-previous-sound(да)
    one-or-none.5:
      say: L [ не=either ] | S бұл=this термометр=thermometer | C ақаулы=faulty , | L2 не=or:не@either-or-with(не) | S2 [ сенің=your>you ] қызуың=fever+your | C2 жоғары=high .
      clauses: 2=main
      also: L S2 C2 , L2 S C
      not: ақаулы , не > ақаулы , емес / ақаулы , нені / ақаулы , қай @either-or-with(не)
    story.1:
      say: P Томның=tom+GENITIVE жаңа=new десертінде=dessert+in | S шабдалы=peach ғана=only:ғана емес=not , | Sb зәйтүн=olive де=also:де | V бар=exist>contain .
    story.2:
      say: S Мия=mia да=also>neither , | Sb Лео=leo да=also>nor | O бір_қасықтан=spoonful+than артық=more:артық | V жей=eat | Vb алмайды=can:алу+not .
    story.3:
      say: X шынымды_айтсам=frankly , | S сен=you | L не=either | O рецептті=recipe+ACCUSATIVE | V өзгертуің=change+you , | L2 не=or:не | O2 батылырақ=brave+COMPARATIVE достар=friend+PLURAL | V2 табуың=find+you | V2b керек=must .
      clauses: 2=main
    story.4:
      say: S сәл=slightly ренжіген=offended Том=tom | O2 аздап=a-little>some сірке_суын=vinegar+ACCUSATIVE | V2 қосып=add+CONVERB , | O десертті=dessert+ACCUSATIVE | C салат=salad ретінде=as | V ұсынады=serve .
    story.5:
      say: S достары=friend+PLURAL+his | O2 бәрін=everything+ACCUSATIVE | V2 жеп=eat қойып=AUXILIARY+CONVERB , | O оны=he+ACCUSATIVE | C данышпан=genius деп=QUOTATIVE | V атайды=call-name .
  questions:
    - Том тағамға не қосады? | Сірке суын. | Бал. | Кілегей.
    - Салат Мия мен Леоға қалай көрінеді? | Қатты ұнайды. | Тым қышқыл көрінеді. | Тым тәтті көрінеді.

adding-detail:
  title: Нақтылау
  patterns:
    owner-or-place:
      name: Иелігі не орны арқылы сипаттау
      shape:
        - S+ы V+ған S …
        - S V+ған P …
      notes: whose-with(-ы_…_-ған) where-clause-with(-ған) relative-before-noun
      forms:
        - оның қызы ойнайды → қызы ойнайтын әріптес
        - біз үйде тұрдық → біз тұрған үй
    extra-information:
      name: Жол-жөнекей мәлімет қосу
      shape: … V+ған S O V
      notes: extra-information relative-before-noun
      forms:
        - Новак ханым сирек мақтайды → сирек мақтайтын Новак ханым
        - диірмен бос тұрды → бос тұрған диірмен
  sentences:
    owner-or-place.1:
      say: E [ менің=i+GENITIVE ] | S2 қызы=daughter+her>daughter+whose-link@whose-with(қызы) | O2 виолончельде=cello+LOCATIVE | V2 ойнайтын=play-music+PARTICIPLE | S [ бір=one ] әріптесім=colleague+my | V бар=exist>have .
      clauses: 2=in-S
      also: S2 O2 V2 E S V
      not: қызы > кімнің қызы @word-not-needed(кімнің) / қызын / қызының @subject-case(NOMINATIVE)
    owner-or-place.2:
      say: S бұл=this — | S2 [ біз=we ] | O2 алғашқы=first:алғашқы жазымызды=summer+our+ACCUSATIVE | M2 бірге=together | V2 өткізген=spend-time+PARTICIPLE@where-clause-with(-ген) | C саяжай=cottage .
      clauses: 2=in-C
      also:
        - S — S2 M2 O2 V2 C
        - S — O2 S2 M2 V2 C
        - S2 O2 M2 V2 C — S
      not: өткізген > өткіздік / өткізіп @relative-by-verb-form(-ген) / қайда өткізген @word-not-needed(қайда)
    owner-or-place.3:
      say: S2 рейсі=flight+their>flight+whose-link@whose-with(рейсі) | V2 тоқтатылған=cancel:тоқтату+PASSIVE+PARTICIPLE | S жолаушылар=passenger+PLURAL | O өтемақы=compensation | V алады=receive .
      clauses: 2=in-S
      not: рейсі тоқтатылған > рейсі тоқтатылды @relative-by-verb-form(-ған) / кімнің рейсі тоқтатылған @word-not-needed(кімнің) / рейсін тоқтатылған @subject-case(NOMINATIVE)
    owner-or-place.4:
      say: S [ сіз=you:сіз ] | O2 скутер=scooter | V2 жалға_алуға=rent-verb болатын=may-allowed+PARTICIPLE>can@where-clause-with(-атын) | O жерді=place+ACCUSATIVE | V білесіз=know+you | X бе=QUESTION ?
      clauses: 2=in-O
      also: O2 V2 O S V X
    owner-or-place.5:
      say: S Лео=leo | S2 алғашқы=first:алғашқы романы=novel+his>novel+whose-link@whose-with(романы) | C2 бестселлер=bestseller | V2 болған=become+PARTICIPLE | O автордан=author+ABLATIVE | V сұхбат_алды=interview-verb+PAST .
      clauses: 2=in-O
      also: S2 C2 V2 O S V
    extra-information.1:
      say: S зейнеттегі=retired:зейнеттегі@extra-information инженер=engineer көршім=neighbor+my | O [ менің=my ] телескобымды=telescope+my+ACCUSATIVE | V жөндеп=repair берді=AUXILIARY+PAST@compound-verb-nuance(беру) .
      also:
        - O S V
        - менің зейнеттегі инженер көршім телескобымды жөндеп берді.
        - менің көршім, зейнеттегі инженер, телескобымды жөндеп берді.
        - көршім, зейнеттегі инженер, менің телескобымды жөндеп берді.
    extra-information.2:
      say: T2 ондаған_жыл=decade:ондаған_жыл [ бойы=for-duration ] | C2 бос=empty | V2 тұрған=stand+PARTICIPLE>be@extra-information | S ескі=old диірмен=mill | T қазір=now — | C мұражай=museum .
      clauses: 2=in-S
      also:
        - T T2 C2 V2 S — C
        - S T2 C2 V2 , T — C
        - ескі диірмен ондаған жыл бойы бос тұрды, қазір — мұражай.
      not: тұрған > тұрды / тұру @relative-by-verb-form(-ған) / тұрген @vowel-harmony
    extra-information.3:
      say: O2 [ біреуді=anyone+ACCUSATIVE ] | T2 сирек=seldom | V2 мақтайтын=praise+PARTICIPLE@extra-information | S Новак_ханым=ms-novak | O [ менің=my ] эскизімді=sketch+my+ACCUSATIVE | C жауһар=masterpiece деп=QUOTATIVE | V атады=call-name+PAST .
      clauses: 2=in-S
      also: O O2 T2 V2 S C V
      not: мақтайтын > мақтайды / мақтау @relative-by-verb-form(-йтын) / мақтайтін @vowel-harmony
    extra-information.4:
      say: S2 [ мен=i ] | P2 Үндістаннан=india+from | V2 сатып_алған=buy+PARTICIPLE@extra-information | S бұл=this мата=fabric | M қолмен=hand+by | V боялған=dye+PASSIVE .
      clauses: 2=in-S
      also:
        - P2 S2 V2 S M V
        - бұл мен Үндістаннан сатып алған мата қолмен боялған.
      not: сатып_алған > сатып_алу / сатып_алып @relative-by-verb-form(-ған) / сатып_алғанды @word-never-changes(сатып_алған)
    extra-information.5:
      say: S Лео=leo | T2 бір_кезде=once-formerly | S2 [ өзі=self>he ] | O2 журналистика=journalism | V2 оқыған=study+PARTICIPLE@extra-information | P Каирге=cairo+to | T жиі=often | V оралады=return .
      clauses: 2=in-P
      also:
        - (S (T2 S2)-O2-V2-P) T V
        - S T (T2 S2) O2 V2 P V
    story.1:
      say: O2 ескі=old кітаптарды=book+PLURAL+ACCUSATIVE | V2 жанындай_жақсы_көретін=adore+PARTICIPLE | S Мия=mia | P базарда=market+at | Pb солардың=they:солар+GENITIVE бірінен=one+from | O фотосурет=photo | V тауып=find алады=AUXILIARY .
      clauses: 2=in-S
    story.2:
      say: P суретте=photo:сурет+in>it | S2 Силва_мырза=mr-silva | V2 тұратын=live+PARTICIPLE | Pb үйдің=house+GENITIVE кіреберісінде=porch+on | S жас=young әйел=woman | V тұр=stand>show .
      clauses: 2=in-Pb
    story.3:
      say: S Мия=mia | O фотосуретті=photo+ACCUSATIVE | R Силва_мырзаға=mr-silva+to | V әкеледі=bring , | S2 ол=he | O2 суретке=photo:сурет+DATIVE>it | M2 үнсіз=silently>silence | V2 телміреді=gaze .
      clauses: 2=main
    story.4:
      say: S бұл=this — | C менің=my әйелім=wife+my , | O2 оның=her сүйікті=favorite кітабын=book+ACCUSATIVE | T2 қырық=forty жыл=year бұрын=ago | R2 біреуге=someone+to | V2 оқуға=read+DATIVE>lend берген=give>lend едім=PAST+i .
      clauses: 2=main
    story.5:
      say: T ертеңіне=next:ертеңіне таңертең=morning:таңертең | S ол=he | P кіреберістен=porch+from | O сол=that:сол кітапты=book+ACCUSATIVE | M Мияның=mia+GENITIVE тілхатымен=note+with бірге=together | V тауып=find алады=AUXILIARY .
  questions:
    - Кітапқа не болған еді? | Силва мырза оны біреуге берген. | Әйелі оны сатып жіберген. | Оны ұры алып кеткен.
    - Ертеңіне Силва мырза не тауып алады? | Әйелінің сүйікті кітабын. | Тағы бір фотосурет. | Ескі хат.

decisions:
  title: Шешімдер
  patterns:
    action-left-out:
      name: Істі алмастыру не істемей қою
      shape:
        - O V+удың орнына , S V
        - S O V+май V
      notes: instead-with(орнына) without-doing-with(-май)
      forms:
        - сату → сатудың орнына
        - оқу → оқымай
        - кеңесу → кеңеспей
    preferring-an-action:
      name: Бір істі екіншісінен артық көру
      shape:
        - S V+ғаннан гөрі V+ғанды артық көреді
        - V+ғанша , V+ғаным артық
      notes: preference-with(гөрі) preference-with(-ғанша) postposition-takes-case(гөрі,ABLATIVE)
      forms:
        - міну → мінгеннен гөрі, мінгенше
        - жүру → жүргенді артық көремін, жүргенім артық
  sentences:
    action-left-out.1:
      say: S [ мен=i ] | O2 жаңа=new ноутбук=laptop | V2 сатып_алудың=buy+INFINITIVE+GENITIVE | L2 орнына=instead-of@instead-with(орнына) | O ескісін=old+ACCUSATIVE | V жөндедім=repair+PAST+i .
      also: O2 V2 L2 , S O V
      not: сатып_алудың > сатып_алдым / сатып_алуға / сатып_алуды @postposition-takes-case(орнына,GENITIVE)
    action-left-out.2:
      say: S [ ол=he ] | M2 заңгермен=lawyer+with | V2 кеңеспей=consult+without+CONVERB@without-doing-with(-пей) , | O жалдау_шартына=lease+DATIVE | V қол_қойды=sign+PAST .
      also: (S M2-V2 O) V
      not: кеңеспей > кеңесмей @form-by-previous-sound(-пей) / кеңеспай @vowel-harmony / кеңеспеу @without-doing-with(-пей)
    action-left-out.3:
      say: S [ біз=we ] | O2 бір-бірімізді=each-other+ACCUSATIVE | V2 кінәлаудың=blame+INFINITIVE+GENITIVE | L2 орнына=instead-of@instead-with(орнына) | V ынтымақтасқанымыз=cooperate+we | Vb жөн=should .
      also: O2 V2 L2 , S V Vb
    action-left-out.4:
      say: S [ сен=you ] | O бұл=this фильмді=movie+ACCUSATIVE | O2 субтитрін=subtitle+its+ACCUSATIVE | V2 оқымай=read+without+CONVERB@without-doing-with(-май) | V түсіне=understand | Vb аласың=can:алу+you | X ба=QUESTION ?
      also: (S O O2-V2) V Vb X
    action-left-out.5:
      say: S [ олар=they ] | O2 пианиносын=piano+their+ACCUSATIVE | V2 сатудың=sell+INFINITIVE+GENITIVE | L2 орнына=instead-of@instead-with(орнына) | R мектепке=school+to | V сыйға_тартты=donate+PAST .
      also:
        - O2 V2 L2 , S R V
        - (S V2-L2) O2 R V
      not: сатудың орнына > орнына сатудың @linker-last / сатты орнына / сатуға орнына @postposition-takes-case(орнына,GENITIVE)
    preferring-an-action.1:
      say: O2 лық_толы=crowded автобусқа=bus+DATIVE | V2 мінгенше=take-transport+than@preference-with(-генше) , | V жаяу_жүргенім=walk+i | Vb артық=prefer:артық .
      not: мінгенше > мінемін / мінген @preference-with(-генше) / мінғанша @vowel-harmony
    preferring-an-action.2:
      say: S [ сен=you ] | O пияз=onion | V турағанды=chop+ACCUSATIVE | Vb қалайсың=want+you>prefer | X ба=QUESTION , | L2 [ әлде=or:әлде@either-or-with(әлде) ] | O2 картоп=potato | V2 аршығанды=peel+ACCUSATIVE | X2 ма=QUESTION ?
      clauses: 2=main
      also: сен картоп аршығанды қалайсың ба, әлде пияз турағанды ма?
    preferring-an-action.3:
      say: S көптеген=many:көптеген қызметкер=employee | T2 күнде=every:күнде+day | V2 жұмысқа_қатынағаннан=commute+ABLATIVE | L2 [ гөрі=than:гөрі@preference-with(гөрі) ] | P3 үйде=home+at | V3 жұмыс_істегенді=work+ACCUSATIVE | V артық_көреді=prefer .
      clauses: 3=O
      also: (T2 V2 L2 S P3 V3 / S P3 V3 T2 V2 L2) V
      not: жұмысқа_қатынағаннан > жұмысқа_қатынаған / жұмысқа_қатынайды / жұмысқа_қатынағанға @postposition-takes-case(гөрі,ABLATIVE)
    preferring-an-action.4:
      say: S [ біз=we ] | O2 клиенттерімізді=client+PLURAL+our | V2 алдағанша=deceive+than@preference-with(-ғанша) , | O ақша=money | V жоғалтқанымыз=lose+we | Vb артық=prefer:артық .
      also: O2 V2 , S O V Vb
    preferring-an-action.5:
      say: S Сара=sara | V2 шағымданғаннан=complain+ABLATIVE | L2 [ гөрі=than:гөрі@preference-with(гөрі) ] | O3 мәселені=problem+ACCUSATIVE | V3 шешкенді=solve+ACCUSATIVE | V артық_көреді=prefer .
      clauses: 3=O
      also:
        - (V2 L2 S O3 V3 / S O3 V3 V2 L2) V
        - S O3 V2 L2 V3 V
      not: шағымданғаннан гөрі > гөрі шағымданғаннан @linker-last / шағымданған гөрі / шағымданады гөрі @postposition-takes-case(гөрі,ABLATIVE)
    story.1:
      say: S Канададағы=canada+in беделді=prestigious аурухана=hospital | R Сараға=sara+to | O жалақысы_жоғары=well-paid директор=director қызметін=job:қызмет+ACCUSATIVE | V ұсынады=offer .
    story.2:
      say: S ол=she | V2 тойлаудың=celebrate+INFINITIVE | L2 орнына=instead-of | O3 бір=one ауыз=mouth>word сөз=word | V3 айтпай=say+without+CONVERB , | O террасаны=terrace+ACCUSATIVE | V сыпырады=sweep .
    story.3:
      say: X шынымды_айтсам=frankly , | T2 күні=day бойы=throughout>all | P2 жиналыста=meeting+in | V2 отырғанша=sit+than , | O науқастарды=patient+PLURAL+ACCUSATIVE | V емдегенім=treat-medically+i | Vb артық=prefer:артық .
    story.4:
      say: L онда=then:онда | S2 сен=you | C2 бақытты=happy | V2 болып=be жүрген=AUXILIARY+PARTICIPLE | P қалада=town+in | V қалайық=stay+we+IMPERATIVE .
      clauses: 2=in-P
    story.5:
      say: S Сара=sara | V жеңілдеп=relieved:жеңілдеу қалады=AUXILIARY , | L2 ал=and:ал | S2 Омар=omar | O3 төлқұжаттарын=passport+PLURAL+their | X3 бәрібір=anyway | V3 жоғалтып=lose алғанын=AUXILIARY+that-clause | V2 мойындайды=confess .
      clauses: 2=main 3=O2
  questions:
    - Сара бұл жұмысты неге қаламайды? | Науқас емдегенді артық көреді. | Жалақысы аз. | Канада тым суық.
    - Омар нені мойындайды? | Төлқұжаттарды жоғалтқанын. | Билет алып қойғанын. | Ұшақтан қорқатынын.

in-a-meeting:
  title: Жиналыста
  patterns:
    said-or-believed:
      name: Жұрттың айтқаны мен ойлағанын жеткізу
      shape:
        - S … деседі
        - S … деп күтіледі
      notes: hearsay-with(деседі) hearsay-with(деп_саналады) content-before-verb
      forms:
        - күту → деп күтіледі
        - санау → деп саналады
        - хабарлау → деп хабарланды
    recommending-and-insisting:
      name: Кеңес беру және талап ету
      shape:
        - S O V+уға кеңес береді
        - S O V+уды талап етеді
      notes: demand-takes-form(INFINITIVE) verb-takes-case(кеңес_беру,DATIVE) verb-takes-case(талап_ету,ACCUSATIVE)
      forms:
        - жасау → жасауға кеңес беремін
        - көтеру → көтеруді талап етті
        - бару → баруды ұсынамын
  sentences:
    said-or-believed.1:
      say: S2 жаңа=new директор=director | C2 өте=very талапшыл=demanding | V деседі=say:десу@hearsay-with(деседі) .
      clauses: 2=O
      not: талапшыл деседі > деседі талапшыл @content-before-verb / талапшыл десу / талапшыл десеміз @hearsay-with(деседі)
    said-or-believed.2:
      say: T2 келесі=next жылы=year | S2 [ біздің=our ] пайдамыз=profit+our | M2 едәуір=significantly | V2 өседі=rise | L2 деп=that-clause+QUOTATIVE | V күтіледі=expect+PASSIVE@hearsay-with(деп_күтіледі) .
      clauses: 2=S
      also: S2 T2 M2 V2 L2 V
      not: өседі деп > өседі @word-needed(деп) / деп өседі @quotative-after-quote(деп) / өсті деп @tense-matches-time
    said-or-believed.3:
      say: O2 өртке=fire-blaze+DATIVE | S2 ақаулы=faulty кабель=cable | V2 себеп_болды=cause+PAST | L2 деп=that-clause+QUOTATIVE | V саналады=consider-regard+PASSIVE>believe@hearsay-with(деп_саналады) .
      clauses: 2=S
      also: S2 O2 V2 L2 V
      not: деп саналады > саналады @word-needed(деп) / саналады деп @quotative-after-quote(деп) / деп саналамын @hearsay-with(деп_саналады)
    said-or-believed.4:
      say: S2 екі=two корпорация=corporation | O2 бірігуді=merger+ACCUSATIVE | V2 жоспарлап=plan-verb отыр=AUXILIARY+PROGRESSIVE | L2 деп=that-clause+QUOTATIVE | V хабарланды=report-verb+PASSIVE@hearsay-with(деп_хабарланды) .
      clauses: 2=S
    said-or-believed.5:
      say: S2 жоба=project | T2 он_жылға=decade+DATIVE | V2 созылады=last-verb>take-time | L2 деп=that-clause+QUOTATIVE | V болжанады=estimate:болжау+PASSIVE@hearsay-with(деп_болжанады) .
      clauses: 2=S
    recommending-and-insisting.1:
      say: S [ мен=i ] | R [ сізге=you:сіз+to ] | O2 деректеріңіздің=data+your+GENITIVE сақтық_көшірмесін=backup+ACCUSATIVE | V2 жасауға=make+INFINITIVE+DATIVE@verb-takes-case(кеңес_беру,DATIVE) | V кеңес_беремін=recommend+i .
      clauses: 2=O
      also: (S R O2-V2) V
      not: жасауға > жасайсыз @demand-takes-form(INFINITIVE) / жасаудан / жасауда @verb-takes-case(кеңес_беру,DATIVE)
    recommending-and-insisting.2:
      say: S Новак_ханым=ms-novak | R әр=every қызметкерден=employee+ABLATIVE | T2 уақытында=on-time>punctual | V2 келуді=come+INFINITIVE+ACCUSATIVE>be@demand-takes-form(INFINITIVE) | V талап_етеді=insist .
      clauses: 2=O
      also: (S R T2-V2) V
    recommending-and-insisting.3:
      say: S [ мен=i ] | O2 жарнама=advertising науқанын=campaign+ACCUSATIVE | T2 көктемге=spring+DATIVE [ дейін=until ] | V2 шегеруді=postpone:шегеру+INFINITIVE+ACCUSATIVE@demand-takes-form(INFINITIVE) | V ұсынамын=suggest+i .
      clauses: 2=O
      also: (S (O2 T2)-V2) V
      not: шегеруді > шегереміз / шегердік @demand-takes-form(INFINITIVE) / шегеруден @verb-takes-case(ұсыну,ACCUSATIVE)
    recommending-and-insisting.4:
      say: S жұмысшылар=worker+PLURAL | R компаниядан=company+ABLATIVE | O2 жалақыларын=wage+their+ACCUSATIVE | V2 көтеруді=raise+INFINITIVE+ACCUSATIVE@demand-takes-form(INFINITIVE) | V талап_етті=demand+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: көтеруді > көтереді / көтерді @demand-takes-form(INFINITIVE) / көтеруден @verb-takes-case(талап_ету,ACCUSATIVE)
    recommending-and-insisting.5:
      say: S [ сіз=you:сіз ] | R [ маған=i+to ] | O2 басқа=other жеткізуші=supplier | V2 іздеуге=look-for+INFINITIVE+DATIVE@verb-takes-case(кеңес_беру,DATIVE) | V кеңес_бересіз=recommend+you | X бе=QUESTION ?
      clauses: 2=O
      also: (S R O2-V2) V X
    story.1:
      say: S2 жаңа=new клиент=client , бай=wealthy банкир=banker , | O2 күткенді=wait+ACCUSATIVE | V2 жек_көреді=hate | V деседі=say:десу .
      clauses: 2=O
    story.2:
      say: T2 ертең=tomorrow | T2b дәл=precisely сағат=oclock тоғызда=nine+at | P2 осында=here | V2 болуыңызды=be+you+ACCUSATIVE | V талап_етемін=insist+i .
      clauses: 2=O
    story.3:
      say: S Мия=mia | T2 жиырма=twenty минут=minute кеш=late-adv | V2 келіп=arrive+CONVERB , | P бос=empty мәжіліс_залына=conference-room+into | M қобалжып=nervously | V кіреді=enter .
    story.4:
      say: M менің=i+GENITIVE кесірімнен=because-of | O клиенттен=client+ABLATIVE | V айырылып=lose:айырылу қалдық=AUXILIARY+PAST+we | X па=QUESTION ?
    story.5:
      say: S2 ол=he | T2 сағат=oclock онда=ten+at | V2 келеді=come | L2 деп=QUOTATIVE | V күтіледі=expect+PASSIVE , | L3 бірақ=but | O4 сізді=you:сіз+ACCUSATIVE | M4 жақсы=well | V4 білгендіктен=know+because , | O3 тоғыз=nine | V3 дедім=say:деу+PAST+i .
      clauses: 2=S 3=main 4=under-3
  questions:
    - Мия қанша уақытқа кешігеді? | Жиырма минутқа. | Бес минутқа. | Бір сағатқа.
    - Клиент неге жоқ? | Кездесу кейінірек басталады. | Ол кетіп қалған. | Ол пойыздан қалып қойған.

two-sides:
  title: Екі жағы
  patterns:
    contrasting-facts:
      name: Екі жайтты қарсы қою
      shape: S … , ал S …
      notes: whereas-with(ал) linker-between-clauses parallel-halves
      forms: ал ағам → ал ағам болса
    despite-obstacles:
      name: Кедергіге қарамастан болатын іс
      shape:
        - M+ға қарамастан , S V
        - S V+са да , S V
      notes: despite-with(қарамастан) postposition-takes-case(қарамастан,DATIVE) even-if-with(-са_да)
      forms:
        - жаңбыр → жаңбырға қарамастан
        - көріну → көрінсе де
  sentences:
    contrasting-facts.1:
      say: S Омар=omar — | C оптимист=optimist , | L2 [ ал=whereas@whereas-with(ал) ] | S2 [ оның=his ] әйелі=wife+his — | C2 пессимист=pessimist .
      clauses: 2=main
      also: әйелі — пессимист, ал Омар — оптимист.
      not: ал > әлде / үшін / ма @whereas-with(ал)
    contrasting-facts.2:
      say: E маған=i+DATIVE | S заманауи=contemporary сәулет_өнері=architecture | V ұнайды=like:ұнау , | L2 [ ал=whereas@whereas-with(ал) ] | S2 ағам=older-brother+my | O2 ортағасырлық=medieval қамалдарды=castle+PLURAL+ACCUSATIVE | V2 артық_көреді=prefer .
      clauses: 2=main
      also: ((E S) V , L2 S2 O2 V2 / S2 O2 V2 , L2 E S V)
    contrasting-facts.3:
      say: S қала=town>urban халқы=population | V өсіп=grow | Vb келеді=AUXILIARY+PROGRESSIVE , | L2 [ ал=whereas@whereas-with(ал) ] | S2 ауыл=village>rural халқы=population | V2 азайып=shrink | V2b барады=AUXILIARY+PROGRESSIVE .
      clauses: 2=main
      also:
        - S2 V2 V2b , L2 S V Vb
        - қала халқы өсіп барады, ал ауыл халқы азайып келеді.
        - S V , L2 S2 V2 V2b ~Vb
        - қала халқы өсіп, ал ауыл халқы азайып келеді.
      not: ал ауыл > ауыл ал @linker-between-clauses / әлде ауыл / үшін ауыл @whereas-with(ал)
    contrasting-facts.4:
      say: S [ сенің=your>you ] жалақың=salary+your | C тұрақты=fixed , | L2 [ ал=whereas@whereas-with(ал) ] | S2 [ менің=my ] табысым=income+my | T2 ай=month сайын=every:сайын | V2 өзгереді=change-intransitive .
      clauses: 2=main
      also: (S C , L2 T2 S2 V2 / S2 T2 V2 , L2 S C)
    contrasting-facts.5:
      say: S үкі=owl | T әдетте=usually | Tb түнде=night+at | V аң_аулайды=hunt , | L2 [ ал=whereas@whereas-with(ал) ] | S2 бүркіт=eagle | T2 күндіз=daytime | V2 [ аң_аулайды=hunt ] .
      clauses: 2=main
      also:
        - ((S T) Tb V , L2 S2 T2 V2 / S2 T2 V , L2 S T Tb V2)
        - (S T) Tb , L2 S2 T2 V
      not: ал > әлде / үшін / ма @whereas-with(ал)
    despite-obstacles.1:
      say: M қатты=heavy-intense жаңбырға=rain+DATIVE қарамастан=despite@despite-with(қарамастан) , | S [ ол=she ] | O алғашқы=first:алғашқы марафонын=marathon+her+ACCUSATIVE | V аяқтады=finish:аяқтау+PAST .
      also:
        - S (M O) V
        - M , O S V
      not: жаңбырға > жаңбыр / жаңбырды / жаңбырдан @postposition-takes-case(қарамастан,DATIVE)
    despite-obstacles.2:
      say: O2 романымды=novel+my+ACCUSATIVE | S2 ешкім=nobody | V2 жарияламаса=publish+not+CONDITIONAL | L2 да=even-if:да@even-if-with(-са_да) , | S [ мен=i ] | V жаза=write | Vb беремін=continue:беру+i .
      also: (S (O2 S2)-V2-L2) V Vb
      not: жарияламаса да > жарияласа да @negative-concord(ешкім) / жарияламаса де @vowel-harmony / жарияламау да @even-if-with(-са_да)
    despite-obstacles.3:
      say: M шағын=modest-small зейнетақысына=pension+his+DATIVE қарамастан=despite@despite-with(қарамастан) , | S [ ол=he ] | R көршілеріне=neighbor+PLURAL+his+DATIVE | T әрқашан=always | Mb жомарттықпен=generously | V көмектеседі=help .
      also: (M , S / S M) (R T Mb) V
    despite-obstacles.4:
      say: S2 ережелер=rule+PLURAL | C2 қисынсыз=absurd | V2 көрінсе=seem+CONDITIONAL | L2 де=even-if:да@even-if-with(-се_де) , | S [ сендер=you-plural ] | O [ оларға=they+DATIVE ] | V бағынуларың=obey+you-plural | Vb керек=must .
      also: (S S2 C2 V2 L2 , O / S2 C2 V2 L2 , O S) V Vb
    despite-obstacles.5:
      say: M бірнеше=several сәтсіздікке=setback+DATIVE қарамастан=despite@despite-with(қарамастан) , | S [ біз=we ] | Mb [ жақсы=good ] нәтижеден=outcome+ABLATIVE | T әлі=still [ де=also:де ] | C үміттіміз=optimistic+we .
      also:
        - (M , S / S M) (Mb T) C
        - M , (T S Mb / Mb S T) C
      not: сәтсіздікке > сәтсіздік / сәтсіздікті / сәтсіздіктен @postposition-takes-case(қарамастан,DATIVE)
    story.1:
      say: E Нинаның=nina+GENITIVE | O жұлдыздарды=star+PLURAL+ACCUSATIVE | V тамашалағысы=watch:тамашалау+OPTATIVE | Vb келеді=come>want , | L2 ал=whereas | E2 Леоның=leo+GENITIVE | P2 каминнің=fireplace+GENITIVE қасында=next-to | V2 қалғысы=stay+OPTATIVE | V2b келеді=come>want .
      clauses: 2=main
    story.2:
      say: M2 жалғыз=alone | V2 баруға=go | V2b тура_келсе=must:тура_келу+CONDITIONAL | L2 де=even-if:да , | P төбеге=hill+to | V шығамын=climb:шығу+i>go .
    story.3:
      say: M мұздай=icy желге=wind+DATIVE қарамастан=despite , | S Лео=leo | O2 оның=her телескобын=telescope+ACCUSATIVE | V2 көтеріп=carry:көтеру+CONVERB , | T тынбай=constantly | V күңкілдейді=grumble .
    story.4:
      say: P төбенің=hill+GENITIVE басында=top:бас+at | S ол=he | M2 телескоппен=telescope+through | V2 қарап=look+CONVERB , | M таңданыстан=amazement+ABLATIVE | V аһ_дейді=gasp .
    story.5:
      say: T екі=two сағаттан=hour+ABLATIVE кейін=later | E Нинаның=nina+GENITIVE | P үйге=home+to | M қатты=desperately | V қайтқысы=return:қайту+OPTATIVE>go | Vb келеді=come>want , | L2 ал=whereas | S2 Лео=leo | O2 кетуден=leave+ABLATIVE | V2 бас_тартады=refuse .
      clauses: 2=main
  questions:
    - Төбеге шығып бара жатқанда Лео не істейді? | Телескопты көтеріп барады. | Ән айтады. | Суретке түсіреді.
    - Соңында кімнің үйге қайтқысы келеді? | Нинаның. | Леоның. | Екеуінің де.
