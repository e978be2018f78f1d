emphasis:
  title: Изтъкване
  patterns:
    singling-out:
      name: Изтъкваме лице или предмет
      shape:
        - именно S V O
        - именно P V …
      notes: single-out-with(именно) particle-before-focus(именно)
    leading-up:
      name: Подготвяме най-важното
      shape:
        - това , което V , е C
        - всичко , което V , е C
      notes: lead-up-with(това_…_което) fixed-pair(това,което)
  sentences:
    singling-out.1:
      say: S именно=precisely:именно+FOCUS@single-out-with(именно) Нина=nina | V намери=find+PAST | O вкаменелостта=fossil+DEFINITE | P близо_до=near стария=old+DEFINITE мост=bridge .
      also:
        - S V P O / O P V S / P S V O
        - O V (S P)
        - вкаменелостта близо до стария мост намери Нина.
      not: намери > която намери @word-not-needed(която) / беше намери @word-not-needed(беше) / че намери @word-not-needed(че)
    singling-out.2:
      say: S именно=precisely:именно+FOCUS@single-out-with(именно) простотата=simplicity+DEFINITE на=of този=this дизайн=design | O го=it:той+ACCUSATIVE | V прави=make | C толкова=so-degree красив=beautiful .
      also: именно простотата прави този дизайн толкова красив.
    singling-out.3:
      say: S тъкмо=precisely:тъкмо+FOCUS@single-out-with(тъкмо) Вие=you:Вие+POLITE | O ме=i+ACCUSATIVE | V успокоихте=reassure+PAST , | L2 когато=when-link | V2 исках=want+IMPERFECT+i да=LINKER затворя=close | O2 студиото=studio+DEFINITE .
      also: L2 V2 O2 , (S O V / O V S / V O S) / V O S , L2 V2 O2
      not: ме успокоихте > ме успокои @verb-agrees / успокоихте ме @pronoun-before-verb / който ме успокоихте @word-not-needed(който)
    singling-out.4:
      say: P@emphasis-first именно=precisely:именно+FOCUS@single-out-with(именно) в=in Токио=tokyo | T за_първи_път=first-time | V работихме=work+PAST+we>collaborate | M заедно=together>collaborate | O по=on:по голям=large проект=project .
      also:
        - P (T V) (M O) / P V M O T / P V M T O / T V (M O) P / P T M V O
        - V (T M) O P / V M O T P
    singling-out.5:
      say: S именно=precisely:именно+FOCUS@single-out-with(именно) сарказмът=sarcasm+DEFINITE му=his:му , | Sb а=but-rather не=not критиката=criticism+DEFINITE [ му=his:му ] | V обижда=offend | O колегите=colleague+PLURAL+DEFINITE [ му=his:му ] .
      also:
        - S V O , Sb / O V S , Sb
        - не критиката му, а именно сарказмът му обижда колегите му.
      not: а не > а няма / а нито / а нищо @negation-with(не)
    leading-up.1:
      say: S това=this:това@lead-up-with(това_…_което) , | O2 от=of:от което=RELATIVE | V2 имам_нужда=need+i , | V е=be | C просторна=spacious стая=room с=with добра=good вентилация=ventilation .
      clauses: 2=in-S
      also: C V S , O2 V2
      not: от което > което @verb-takes-preposition(имам_нужда,от) / от какво / от който @fixed-pair(това,което)
    leading-up.2:
      say: S това=this:това@lead-up-with(това_…_което) , | O2 на=to което=RELATIVE | M2 най-много=most | V2@verb-after-focus се=REFLEXIVE възхищаваме=admire+we | P2 у=at:у>about Нина=nina , | V е=be | C устойчивостта=resilience+DEFINITE ѝ=her:ѝ в=in трудни=difficult времена=times-period .
      clauses: 2=in-S
      also: S , O2 V2 (M2 P2) , V C / C V S , O2 (M2 V2) P2
    leading-up.3:
      say: S това=this:това@lead-up-with(това_…_което) , | S2 което=RELATIVE | V2 тревожи=worry-someone | O2 изследователите=researcher+PLURAL+DEFINITE , | V е=be | C загубата=loss+DEFINITE на=of биоразнообразие=biodiversity в=in реките=river+PLURAL+DEFINITE ни=our:ни .
      clauses: 2=in-S
      also: C V S , S2 V2 O2
      not: което > какво / кое / която @fixed-pair(това,което)
    leading-up.4:
      say: S всичко=everything>all@lead-up-with(всичко_…_което) , | O2 което=RELATIVE | V2 искам=want+i | T2 след=after досадно=tedious съвещание=meeting , | V е=be | C [ една=one+INDEFINITE ] освежаваща=refreshing разходка=walk-noun .
      clauses: 2=in-S
      also:
        - T2 S , O2 V2 , V C / C V S , O2 V2 T2 / T2 C V S , O2 V2
        - S , O2 T2 V2 , V C
      not: което искам > искам @word-needed(което) / че искам / какво искам @fixed-pair(всичко,което)
    leading-up.5:
      say: S първото=first+DEFINITE>first-adv@lead-up-with(първото_…_което) , | O2 което=RELATIVE | V2 трябва=must>should да=LINKER направите=do:направя+you:Вие , | V е=be | V3 да=LINKER изключите=turn-off:изключвам>unplug | P3 [ от=from контакта=unplug+PART ] | O3 всички=all>every уреди=appliance+PLURAL в=in кухнята=kitchen+DEFINITE .
      clauses: 2=in-S 3=C
      also: S , O2 V2 , V V3 O3 P3 / V3 (P3 O3) V S , O2 V2
    story.1:
      say: T всяка=every сутрин=morning | S господин_Силва=mr-silva | V откриваше=discover+IMPERFECT , | L2 че=that-clause | P2 от=from градината=garden+DEFINITE му=his:му | V2 е=AUXILIARY изчезнал=disappear+PARTICIPLE | S2@new-subject-last още=more:още>other един=one стрък_разсад=seedling .
      clauses: 2=O
    story.2:
      say: C сигурен=certain | V съм=be+i , | L2 че=that-clause | S2 именно=precisely:именно+FOCUS Вашето=your:Ваш+POLITE куче=dog | V2 унищожава=destroy | O2 зеленчуците=vegetable+PLURAL+DEFINITE ми=my:ми .
      clauses: 2=O
    story.3:
      say: S Том=tom | M неохотно=reluctantly | V се=REFLEXIVE съгласи=agree-consent+PAST | Vb да=LINKER прекара=spend-time | O една=one хладна=chilly нощ=night , | V2 пазейки=protect:пазя+CONVERB>watch | O2 градината=garden+DEFINITE | M2 заедно=together с=with него=he .
    story.4:
      say: S това=this:това , | O2 което=RELATIVE | V2 видяха=see+PAST+they | T2 в=at полунощ=midnight , | V беше=be+PAST | C армия=army от=of:от охлюви=snail+PLURAL , | V3 маршируваща=march-verb+PARTICIPLE | P3 към=toward марулите=lettuce+PLURAL+DEFINITE .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T на=on следващия=next+DEFINITE ден=day | S кучето=dog+DEFINITE | V получи=receive+PAST | O официално=formal извинение=apology и=and огромен=enormous кокал=bone .
  questions:
    - Кой унищожаваше зеленчуците? | Охлювите. | Гълъбите. | Кучето на Том.
    - Какво получи кучето освен извинение? | Кокал. | Топка. | Одеяло.

whatever-happens:
  title: Каквото и да стане
  patterns:
    no-matter-how:
      name: Степента няма значение
      shape:
        - колкото и C да е S , S V
        - колкото и да V , S V
      notes: no-matter-with(колкото_и_да) word-needed(да)
    covering-every-case:
      name: Обхващаме всички възможни случаи
      shape:
        - каквото и да V , S V
        - S V , независимо дали V , или не
      notes: no-matter-with(каквото_и_да) whether-or-not-with(независимо_дали)
      forms:
        - кой → който и да
        - къде → където и да
        - какво → каквото и да
  sentences:
    no-matter-how.1:
      say: C2@opener-first(колкото) колкото=as:колкото>no-matter@no-matter-with(колкото_и_да) и=even:и уморена=tired | V2 да=LINKER е=be , | S Сара=sara | T винаги=always | V е=be | C тактична=tactful | M с=with пациентите=patient+PLURAL+DEFINITE [ си=own:си>her ] .
      also:
        - C2 V2 , S V T C M / C2 V2 S , T V C M / S (T V) C M , C2 V2 / S , C2 V2 , T V C M
        - колкото и да е уморена, Сара винаги е тактична с пациентите си.
        - колкото и да е уморена, Сара е винаги тактична с пациентите си.
        - колкото и да е уморена Сара, винаги е тактична с пациентите си.
        - Сара винаги е тактична с пациентите си, колкото и да е уморена.
        - C2 V2 S , V T C M / S , C2 V2 , V T C M
        - Сара, колкото и да е уморена, винаги е тактична с пациентите си.
        - Сара е винаги тактична с пациентите си, колкото и да е уморена.
        - колкото и Сара да е уморена, винаги е тактична с пациентите си.
        - колкото уморена и да е, Сара винаги е тактична с пациентите си.
      not: колкото > колко @word-for-this-sense(колкото,колко) / как / толкова @no-matter-with(колкото_и_да)
    no-matter-how.2:
      say: M2@opener-first(колкото) колкото=as:колкото>no-matter+much@no-matter-with(колкото_и_да) и=even:и | V2 да=LINKER ме=i+ACCUSATIVE ласкаеш=flatter+you , | V няма=not+FUTURE да=LINKER ти=you+DATIVE дам=give+i>lend | O колата=car+DEFINITE [ си=own:си>my ] .
      also: V O , M2 V2 / M2 V2 , O V
      not: и да ме > и ме @word-needed(да) / и че ме / да и ме @fixed-expression(колкото_и_да)
    no-matter-how.3:
      say: T2@opener-first(колкото) колкото=as:колкото>no-matter@no-matter-with(колкото_и_да) и=even:и често=often | V2 да=LINKER чистим=clean-verb+we | O2 балкона=balcony+DEFINITE , | S гълъбите=pigeon+PLURAL+DEFINITE | T винаги=always | V се=REFLEXIVE връщат=return .
      also:
        - T2 V2 O2 , S V T / S (T V) , T2 V2 O2
        - колкото често и да чистим балкона, гълъбите винаги се връщат.
        - колкото и да чистим често балкона, гълъбите винаги се връщат.
    no-matter-how.4:
      say: S журналистът=journalist+DEFINITE@definite-for-general | V трябва=must да=LINKER проверява=check | O всеки=every слух=rumor , | C2@opener-first(колкото) колкото=as:колкото>no-matter@no-matter-with(колкото_и_да) и=even:и правдоподобно=plausible | V2 да=LINKER звучи=sound-verb .
      also:
        - C2 V2 , S V O
        - журналистът трябва да проверява всеки слух, колкото и да звучи правдоподобно.
        - журналистът трябва да проверява всеки слух, колкото правдоподобно и да звучи.
        - колкото и да звучи правдоподобно, журналистът трябва да проверява всеки слух.
      not: да звучи > звучи @word-needed(да) / че звучи / ще звучи @fixed-pair(колкото_и,да)
    no-matter-how.5:
      say: C2@opener-first(колкото) колкото=as:колкото>no-matter@no-matter-with(колкото_и_да) и=even:и непосилна=daunting | V2 да=LINKER изглежда=seem | S2 задачата=task+DEFINITE , | S тези=this жени=woman+PLURAL | V ще=FUTURE я=it:тя+ACCUSATIVE завършат=finish .
      also:
        - S V , C2 V2 S2
        - колкото и да изглежда непосилна задачата, тези жени ще я завършат.
        - колкото и задачата да изглежда непосилна, тези жени ще я завършат.
        - тези жени ще завършат задачата, колкото и непосилна да изглежда.
        - колкото и непосилна да изглежда, тези жени ще завършат задачата.
        - колкото и да изглежда задачата непосилна, тези жени ще я завършат.
        - тези жени ще завършат задачата, колкото и да изглежда непосилна.
    covering-every-case.1:
      say: S2@opener-first(каквото) каквото=whatever@no-matter-with(каквото_и_да) и=even:и | V2 да=LINKER се=REFLEXIVE случи=happen | P2 в=at работата=work-noun+DEFINITE , | T винаги=always | V@helper-before-verb можеш=can+you | Vb да=LINKER ми=i+DATIVE се=REFLEXIVE довериш=confide .
      also: S2 V2 P2 , V T Vb / (T V) Vb , S2 V2 P2
      not: каквото и да > какво и да @word-for-this-sense(каквото,какво) / каквото и @word-needed(да) / каквото да и @fixed-expression(каквото_и_да)
    covering-every-case.2:
      say: S2@opener-first(който) който=whoever@no-matter-with(който_и_да) [ и=even:и | V2 да=LINKER ] е=AUXILIARY проектирал=design-verb+PARTICIPLE | O2 този=this хитроумен=ingenious механизъм=mechanism , | V е=AUXILIARY знаел=know+EVIDENTIAL | O много=much | Ob за=about часовниците=clock+PLURAL+DEFINITE .
      clauses: 2=S
      also:
        - S2 V2 O2 , O V Ob
        - който и да е проектирал този хитроумен механизъм, знаел е много за часовниците.
    covering-every-case.3:
      say: V трябва=must да=LINKER платим=pay+we | O фактурата=invoice+DEFINITE , | L2 независимо=no-matter:независимо дали=whether@whether-or-not-with(независимо_дали) | S2 резултатът=result+DEFINITE | E2 ни=we+DATIVE | V2 харесва=like , | X2@repeat-left-out или=or не=not .
      also:
        - V O , L2 E2 V2 S2 , X2 / L2 (S2 E2-V2) , X2 , V O / V O , L2 E2 V2 X2 S2
        - L2 E2 V2 X2 S2 , V O
        - трябва да платим фактурата, харесва ли ни резултатът, или не.
        - трябва да платим фактурата, независимо харесва ли ни резултатът, или не.
        - харесва ли ни резултатът, или не, трябва да платим фактурата.
        - V O , L2 (S2 E2-V2) / L2 (S2 E2-V2) , V O ~X2
      not: дали > ако @word-for-this-sense(дали,ако) / ли / да @whether-or-not-with(независимо_дали)
    covering-every-case.4:
      say: P2@opener-first(където) където=wherever@no-matter-with(където_и_да) и=even:и | V2 да=LINKER отиде=go , | S Мия=mia | V взема=take | O скицник=sketchbook и=and няколко=a-few молива=pencil .
      also:
        - P2 V2 S , V O / S V O , P2 V2 / S , P2 V2 , V O
        - където и да отиде, Мия взема няколко молива и скицник.
        - където и да отиде Мия, взема няколко молива и скицник.
        - Мия взема няколко молива и скицник, където и да отиде.
      not: където и да > къде и да @word-for-this-sense(където,къде) / където и @word-needed(да) / където и ще @fixed-expression(където_и_да)
    covering-every-case.5:
      say: O2@opener-first(който) който=whichever@no-matter-with(който_и_да) и=even:и маршрут=itinerary | V2 да=LINKER изберете=choose+you:Вие , | V ще=FUTURE прекарате=spend-time+you:Вие | O две=two нощи=night+PLURAL | P на=on полуострова=peninsula+DEFINITE .
      also:
        - O2 V2 , (V P O / P V O / O V P) / V (O P) , O2 V2
        - който маршрут и да изберете, ще прекарате две нощи на полуострова.
        - ще прекарате две нощи на полуострова, който маршрут и да изберете.
    story.1:
      say: S Омар=omar | V обеща=promise+PAST | R на=to дъщеря=daughter си=own:си>his , | L2 че=that-clause | V2 ще=FUTURE свири=play-music+he | O2 на=on китара=guitar | P2 на=at:на партито=party+DEFINITE ѝ=her:ѝ , | S3@opener-first(каквото) каквото=whatever и=even:и | V3 да=LINKER се=REFLEXIVE случи=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T в=on:в онзи=that ден=day | V не=not можа=can+PAST+he да=LINKER намери=find | O китарата=guitar+DEFINITE си=own:си>his , | M2@opener-first(колкото) колкото=as:колкото>no-matter+hard-adv и=even:и | V2 да=LINKER я=it:тя+ACCUSATIVE търсеше=search+IMPERFECT .
    story.3:
      say: L2 независимо=no-matter:независимо дали=whether | V2 имаш=have+you | O2 инструмент=instrument , | X2@repeat-left-out или=or не=not , | S десет=ten деца=child+PLURAL | V очакват=expect | O концерт=concert .
    story.4:
      say: S той=he | V раздаде=hand-out+PAST | O тенджери=pot+PLURAL и=and дървени=wooden лъжици=spoon+PLURAL | L2 и=and | S2 спонтанният=spontaneous+DEFINITE концерт=concert | V2 имаше=have+IMPERFECT>be | O2 феноменален=phenomenal успех=success .
      clauses: 2=main
    story.5:
      say: S това=this:това>that | V е=be | C най-хубавото=good:хубав+SUPERLATIVE нещо=thing , | S2 което=RELATIVE | T2 някога=ever | V2 е=AUXILIARY излизало=exit+PARTICIPLE>come | P2 от=from тенджерите=pot+PLURAL+DEFINITE ти=your:ти .
      clauses: 2=in-C
  questions:
    - Какъв беше проблемът на Омар? | Беше загубил китарата си. | Беше наранил ръката си. | Беше забравил песните.
    - Какво направиха децата с тенджерите? | Свириха на тях. | Сготвиха супа. | Построиха кула.

hindsight:
  title: Поглед назад
  patterns:
    another-present:
      name: Как друго минало би променило настоящето
      shape: ако S беше V+л , сега S щеше да V
      notes: mixed-condition unreal-past-with(ако_бях_заредил) unreal-result-with(щеше_да)
    deducing-the-past:
      name: Досещаме се какво е станало
      shape:
        - S трябва да е V+л
        - S може да е V+л
        - S не може да е V+л
      notes: past-deduction-with(трябва_да_е) form-needed(PERFECT) word-never-changes(трябва)
  sentences:
    another-present.1:
      say: L2 ако=if | T2 снощи=last-night | V2 бях=PAST_PERFECT+i заредил=charge-battery | O2 телефона=phone+DEFINITE [ си=own:си>my ] , | T сега=now | V@helper-before-verb нямаше=not+CONDITIONAL@mixed-condition | Vb да=LINKER сме=AUXILIARY+we се=REFLEXIVE изгубили=lost:изгубвам_се .
      also:
        - L2 (T2 V2 O2 / V2 O2 T2 / V2 T2 O2) , (T V Vb / V (T Vb)) / (T V Vb / V (T Vb)) , L2 (T2 V2-O2)
        - ако снощи си бях заредил телефона, сега нямаше да сме се изгубили.
        - ако си бях заредил телефона снощи, сега нямаше да сме се изгубили.
        - ако си бях заредил снощи телефона, сега нямаше да сме се изгубили.
        - ако снощи бях си заредил телефона, сега нямаше да сме се изгубили.
        - ако бях си заредил телефона снощи, сега нямаше да сме се изгубили.
        - сега нямаше да сме се изгубили, ако снощи си бях заредил телефона.
        - сега нямаше да сме се изгубили, ако си бях заредил телефона снощи.
      not: бях заредил > бих заредя / заредя / имах заредил @unreal-past-with(ако_бях_заредил)
    another-present.2:
      say: L2 ако=if | V2 беше=PAST_PERFECT+you обула=wear:обувам | O2 по-добри=good+COMPARATIVE обувки=shoe+PLURAL , | T сега=now | V@helper-before-verb нямаше=not+CONDITIONAL@mixed-condition | Vb да=LINKER имаш=have+you | O пришки=blister+PLURAL .
      also: L2 V2 O2 , V (T Vb-O) / (T V Vb O / V Vb O T / V T Vb O) , L2 V2 O2
      not: да имаш > да имаше / да имала @verb-form-after(да,PRESENT) / имаш @word-needed(да)
    another-present.3:
      say: T днес=today | S [ той=he ] | V щеше=CONDITIONAL@mixed-condition да=LINKER е=be | C дърводелец=carpenter , | L2 ако=if | V2 беше=PAST_PERFECT завършил=finish | O2 чиракуването=apprenticeship+DEFINITE [ си=own:си>his ] .
      also:
        - S (T V-C) , L2 V2 O2 / L2 V2 O2 , (T S V C / S T V C / S V C T) / L2 S V2 O2 , (T V-C)
        - днес той щеше да е дърводелец, ако си беше завършил чиракуването.
        - той днес щеше да е дърводелец, ако си беше завършил чиракуването.
        - той щеше да е дърводелец днес, ако си беше завършил чиракуването.
        - той щеше днес да е дърводелец, ако беше завършил чиракуването си.
        - ако си беше завършил чиракуването, днес той щеше да е дърводелец.
        - ако си беше завършил чиракуването, той днес щеше да е дърводелец.
        - ако той си беше завършил чиракуването, днес щеше да е дърводелец.
    another-present.4:
      say: L2 ако=if | V2 не=not бяха=PAST_PERFECT+they пропилели=squander | O2 наследството=inheritance+DEFINITE [ си=own:си>their ] , | T още=still | V щяха=CONDITIONAL+they@mixed-condition | Vb да=LINKER притежават=own-verb | O овощната_градина=orchard+DEFINITE .
      also:
        - L2 V2 O2 , V (T Vb) O / (T V) Vb O , L2 V2 O2
        - ако не си бяха пропилели наследството, още щяха да притежават овощната градина.
        - още щяха да притежават овощната градина, ако не си бяха пропилели наследството.
        - ако не си бяха пропилели наследството, щяха още да притежават овощната градина.
        - ако не бяха си пропилели наследството, още щяха да притежават овощната градина.
      not: щяха да > щеше да @verb-agrees / биха да @verb-form-after(биха,PARTICIPLE) / щяха @word-needed(да)
    another-present.5:
      say: V щеше=CONDITIONAL@mixed-condition ли=QUESTION | S Сара=sara | T днес=today | Vb да=LINKER е=be | C лекарка=doctor:лекарка , | L2 ако=if | S2 родителите=parent+PLURAL+DEFINITE ѝ=her:ѝ | V2 не=not бяха=PAST_PERFECT жертвали=sacrifice-verb | O2 толкова=so-degree [ много=much ] ?
      also:
        - ((V S T) Vb C / (V S) Vb C T) , L2 S2 V2 O2 / L2 S2 V2 O2 , ((V S T) Vb C / (V S) Vb C T)
        - (V S) Vb T C , L2 S2 V2 O2
    deducing-the-past.1:
      say: S някой=someone | V трябва=must>must-deduction@past-deduction-with(трябва_да_е) | Vb да=LINKER е=AUXILIARY изял=eat:изяждам+PARTICIPLE | O тортата=cake+DEFINITE , | L2 защото=because | P2 навсякъде=everywhere | V2 има=exist | O2 трохи=crumb+PLURAL .
      also:
        - (S V) Vb O , L2 (P2 V2-O2)
        - (S V) Vb O , L2 V2 P2 O2 / L2 (P2 V2-O2) , S V Vb O
      not: да е изял > да изял @word-needed(е) / да е изяде @verb-form-after(е,PARTICIPLE) / да има изял @auxiliary-forms-tense(съм,PERFECT)
    deducing-the-past.2:
      say: S паспортът=passport+DEFINITE ти=your:ти | V не=not може=can@past-deduction-with(не_може_да_е) | Vb да=LINKER е=AUXILIARY изтекъл=expire+PARTICIPLE , | L2 защото=because | O2 го=it:той+ACCUSATIVE | V2 поднови=renew+PAST+you | T2 едва=only:едва миналата=last-previous+DEFINITE година=year .
      also:
        - (S V Vb / V S Vb / V Vb S) , L2 (O2-V2 T2)
        - не може да ти е изтекъл паспортът, защото го поднови едва миналата година.
        - паспортът не може да ти е изтекъл, защото го поднови едва миналата година.
        - не може да ти е изтекъл паспортът, защото едва миналата година го поднови.
    deducing-the-past.3:
      say: V може=may@past-deduction-with(може_да_съм) | Vb да=LINKER съм=AUXILIARY+i забутал=misplace+PARTICIPLE | O касовата_бележка=receipt+DEFINITE , | L2 докато=while | V2 подреждах=tidy-verb+IMPERFECT+i | O2 офиса=office+DEFINITE .
      also: L2 V2 O2 , V Vb O / V , L2 V2 O2 , Vb O
      not: съм забутал > забутах @form-needed(PERFECT) / забутал съм @word-before-word(да_съм,забутал) / съм забутала @form-matches-speaker
    deducing-the-past.4:
      say: S радиаторите=radiator+PLURAL+DEFINITE | V са=be | C студени=cold , | L2 значи=so:значи | S2 отоплението=heating+DEFINITE | V2 трябва=must>must-deduction@past-deduction-with(трябва_да_е) | V2b да=LINKER е=AUXILIARY спряло=stop+PARTICIPLE | T2 през=during нощта=night+DEFINITE .
      clauses: 2=main
      also: S V C , L2 ((T2 S2 V2) V2b / V2 (S2 V2b) T2 / T2 V2 V2b S2)
      not: спряло > спрял @verb-agrees-gender / спря / спре @verb-form-after(е,PARTICIPLE)
    deducing-the-past.5:
      say: S алпинистите=mountaineer+PLURAL+DEFINITE | V може=may@past-deduction-with(може_да_са) | Vb да=LINKER са=AUXILIARY се=REFLEXIVE върнали=turn-back+PARTICIPLE | M заради=because-of трудния=difficult+DEFINITE терен=terrain .
      also: V S Vb M / (M S V) Vb
    story.1:
      say: S Мия=mia | V намери=find+PAST | O букет=bouquet теменужки=violet+PLURAL | P пред=in-front>at вратата=door+DEFINITE на=of студиото=studio+DEFINITE си=own:си>her , | L2 но=but | O2@topic-first бележка=note | V2 нямаше=exist:няма+none+IMPERFECT .
      clauses: 2=main
    story.2:
      say: S някой=some:някой плах=timid обожател=admirer | V трябва=must>must-deduction | Vb да=LINKER ти=you+DATIVE ги=they+ACCUSATIVE е=AUXILIARY оставил=leave-behind+PARTICIPLE | L2 и=and | V2 да=LINKER е=AUXILIARY побягнал=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 ако=if | V2 бях=PAST_PERFECT+i дошла=come | T2 навреме=on-time | P2 на=to работа=work-noun , | V щях=CONDITIONAL+i да=LINKER знам=know | C3 кой=who | V3 е=be .
      clauses: 3=O
    story.4:
      say: V гадаха=speculate+PAST+they | T@duration-after-verb цял=whole>all ден=day , | L2 докато=until | S2 Омар=omar | V2 не=not се=REFLEXIVE втурна=rush-in+PAST | V3 да=LINKER търси=look-for | O3 подаръка=gift+DEFINITE си=own:си>his за=for Сара=sara .
      clauses: 3=under-2
    story.5:
      say: V трябва=must>must-deduction | Vb да=LINKER съм=AUXILIARY+i оставил=leave-behind+PARTICIPLE | O цветята=flower+PLURAL+DEFINITE | P тук=here , | L2 докато=while | V2 си=REFLEXIVE връзвах=tie+IMPERFECT+i | O2 обувката=shoe+DEFINITE>shoelace !
  questions:
    - За кого всъщност бяха цветята? | За Сара. | За Мия. | За Нина.
    - Защо вероятно Омар беше оставил цветята? | За да си върже обувката. | За да вдигне телефона. | За да потърси ключовете си.

saying-it-briefly:
  title: Накратко
  patterns:
    act-after-act:
      name: Свързваме накратко едно действие със следващото
      shape:
        - V+л O , S V
        - след като V O , S V
      notes: shared-subject verb-agrees-gender after-with(след_като)
      forms:
        - събера → събрал, събрала, събрали
        - измамя → измамен, измамена
    accompanying-circumstance:
      name: Добавяме какво става в същото време
      shape:
        - S V , V+йки O
        - S V с M
      notes: accompanying-with(-йки) shared-subject word-never-changes(стискайки)
      forms:
        - стискам → стискайки
        - мърморя → мърморейки
  sentences:
    act-after-act.1:
      say: L2 след=after@after-with(след_като) като=LINKER | V2 проучи=scrutinize+PAST | O2 всяка=every страница=page от=of:от договора=contract+DEFINITE , | S госпожа_Новак=ms-novak | T най-накрая=finally | O го=it:той+ACCUSATIVE | V подписа=sign+PAST .
      also:
        - L2 V2 O2 , (S O V T / T S O V) / L2 S V2 O2 , T O V / S , L2 V2 O2 , T O V
        - S T O V , L2 V2 O2
        - госпожа Новак най-накрая подписа договора, след като проучи всяка страница.
        - след като проучи всяка страница, госпожа Новак най-накрая подписа договора.
    act-after-act.2:
      say: V2@infinitive-first израснала=grow-up+PARTICIPLE@shared-subject | P2 в=in Канада=canada , | S аз=i | V съм=be | C свикнала=accustomed | M с=with>to дългите=long+DEFINITE студени=cold зими=winter+PLURAL .
      also:
        - S , V2 P2 , V C M
        - V2 P2 , C V M ~S
        - V2 P2 , V C M ~S
      not: израснала > израснал @form-matches-speaker / имайки израснала @word-not-needed(имайки) / израснали @verb-agrees
    act-after-act.3:
      say: L2 след=after@after-with(след_като) като=LINKER | V2 ремонтирахме=renovate+PAST+we | O2 кухнята=kitchen+DEFINITE , | X не=not>none | E ни=we+DATIVE | V@verb-after-clitics останаха=remain+PAST | S пари=money | M за=for нови=new мебели=furniture .
      also: X E V S M , L2 V2 O2 / L2 V2 O2 , (M X E V S / S M X E V)
      not: след като > след @word-needed(като) / след да / след че @fixed-pair(след,като)
    act-after-act.4:
      say: V2@infinitive-first събрали=collect+PARTICIPLE@shared-subject | O2 достатъчно=enough образци=specimen+PLURAL , | S изследователките=researcher:изследователка+PLURAL+DEFINITE | V се=REFLEXIVE върнаха=return+PAST | P в=to:в лабораторията=laboratory+DEFINITE .
      also: S , V2 O2 , V P / S V P , V2 O2
      not: събрали > събрала @verb-agrees / събрани @word-for-this-sense(събрали,събрани) / имайки събрали @word-not-needed(имайки)
    act-after-act.5:
      say: T2 веднъж=once | V2 измамен=cheat-swindle+PASSIVE@shared-subject , | S Том=tom | T вече=already>now | V е=be | C недоверчив=wary | M към=toward>of необичайно=unusually евтините=cheap+DEFINITE предложения=offer-noun+PLURAL .
      also: (T2 V2) , (S T V / S V T / T S V) C M / S , (T2 V2) , T V C M
      not: измамен > измамена / измамено @verb-agrees-gender / измами @form-needed(PASSIVE)
    accompanying-circumstance.1:
      say: S Лео=leo | V тичаше=run+IMPERFECT | P по=along перона=platform+DEFINITE , | V2 стискайки=clutch+CONVERB@accompanying-with(-йки) | O2 билета=ticket+DEFINITE | P2 в=in едната=one+DEFINITE [ си=own:си>his ] ръка=hand .
      also:
        - S V P , V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
        - Лео тичаше по перона, стискайки билета си в едната ръка.
        - стискайки билета си в едната ръка, Лео тичаше по перона.
        - Лео, стискайки билета си в едната ръка, тичаше по перона.
        - Лео тичаше по перона, стискайки в едната ръка билета си.
      not: стискайки > стискане / стискан @form-needed(CONVERB) / като стискайки @word-not-needed(като)
    accompanying-circumstance.2:
      say: V чакахме=wait+IMPERFECT+we | O последния=last+DEFINITE автобус=bus | M с=with@accompanying-with(с) вкочанени=numb от=from>because-of студ=cold-noun пръсти=finger+PLURAL .
      also:
        - (M V) O
        - чакахме последния автобус с пръсти, вкочанени от студ.
        - с пръсти, вкочанени от студ, чакахме последния автобус.
    accompanying-circumstance.3:
      say: S двамата=two:двама+DEFINITE възрастни=elderly приятели=friend+PLURAL | V седяха=sit+IMPERFECT | P в=in градината=garden+DEFINITE , | V2 припомняйки=reminisce+CONVERB@accompanying-with(-йки) си=REFLEXIVE | O2 младостта=youth+DEFINITE .
      also: V2 O2 , S V P / P (V S) , V2 O2 / S , V2 O2 , V P
      not: припомняйки си > си припомняйки @pronoun-attached-after-verb / припомняне си / припомняни си @form-needed(CONVERB)
    accompanying-circumstance.4:
      say: V не=not мога=can+i да=LINKER се=REFLEXIVE съсредоточа=concentrate | O върху=on:върху работата=work-noun+DEFINITE [ си=own:си>my ] , | L2 докато=while>with@accompanying-with(докато) | S2 колите=car+PLURAL+DEFINITE | V2 свирят=honk:свиря | P2 под=under>outside-of прозореца=window+DEFINITE [ ми=my:ми ] .
      also:
        - V O , L2 (S2 P2 V2 ) / L2 (S2 V2 P2) , V O
        - V O , L2 P2 (V2 S2) / L2 P2 (V2 S2) , V O
    accompanying-circumstance.5:
      say: S пътниците=passenger+PLURAL+DEFINITE | V слязоха=descend+PAST>leave | P от=from задушния=stuffy+DEFINITE влак=train , | V2 мърморейки=grumble+CONVERB@accompanying-with(-йки) | M2 заради=because-of>about голямото=big+DEFINITE>long закъснение=delay .
      also: V2 M2 , S V P / S , V2 M2 , V P
      not: мърморейки > мърморене / мърморени @form-needed(CONVERB) / бяха мърморейки @word-not-needed(бяха)
    story.1:
      say: L2 след=after като=LINKER | V2 затвори=close+PAST | O2 ресторанта=restaurant+DEFINITE | T2 за=for през=during нощта=night+DEFINITE , | S Том=tom | V чу=hear+PAST | S3 нещо=something | V3 да=LINKER шумоли=rustle | P3 сред=among кашоните=box:кашон+PLURAL+DEFINITE .
      clauses: 3=O
    story.2:
      say: V прокрадна=creep+PAST+he се=REFLEXIVE | P към=toward шума=noise+DEFINITE | M с=with разтуптяно=pound-beat+PARTICIPLE сърце=heart | Mb и=and с=with тиган=frying-pan в=in ръка=hand .
    story.3:
      say: M вместо=instead-of крадец=thief | V намери=find+PAST+he | O бездомно=stray коте=kitten , | S2 което=RELATIVE | V2 гризеше=gnaw+IMPERFECT | O2 парче=piece хляб=bread .
      clauses: 2=in-O
    story.4:
      say: V2@infinitive-first изял=eat:изяждам+PARTICIPLE | O2 най-хубавата=good:хубав+SUPERLATIVE риба=fish на=of Том=tom , | S малкият=small+DEFINITE гост=guest | V заспа=fall-asleep+PAST | P в=in шапката=hat+DEFINITE му=his:му .
    story.5:
      say: T сега=now | S мъничкият=tiny+DEFINITE чревоугодник=gourmet | V се=REFLEXIVE храни=dine:храня_се | P там=there | Tb всяка=every вечер=evening | L2 и=and | T2 никога=never | V2 не=not е=AUXILIARY плащал=pay+PARTICIPLE | O2 сметка=bill .
      clauses: 2=main
  questions:
    - Кой вдигаше шума? | Едно коте. | Един крадец. | Един таралеж.
    - Къде заспа гостът? | В шапката на Том. | В един кашон. | В тигана.

reports:
  title: Доклади
  patterns:
    naming-an-action:
      name: Говорим за действието като за предмет
      shape: V+нето на … V O
      notes: action-as-noun-with(-не) word-needed(на) definite-ending
      forms:
        - събарям → събаряне → събарянето
        - спирам → спиране → спирането
    formal-links:
      name: Официални връзки между мислите
      shape:
        - с оглед на M S V
        - поради M S V
        - съгласно M S V
      notes: formal-link-with(с_оглед_на) formal-link-with(във_връзка_с) formal-link-with(съгласно)
  sentences:
    naming-an-action.1:
      say: S възстановяването=restoration:възстановяване+VERBAL_NOUN@action-as-noun-with(-не) на=of стария=old+DEFINITE мост=bridge | V ще=FUTURE отнеме=take-time | O поне=at-least две=two години=year+PLURAL .
      also: O V S
      not: възстановяването на > възстановяването @word-needed(на) / възстановява на / да възстанови на @form-needed(VERBAL_NOUN)
    naming-an-action.2:
      say: S събарянето=demolition+VERBAL_NOUN@action-as-noun-with(-не) на=of театъра=theater+DEFINITE | V предизвика=provoke+PAST | O вълна=wave [ от=of:от ] оплаквания=complaint+PLURAL от=from местните=local+DEFINITE жители=resident+PLURAL .
      also: O V S
      not: събарянето на > събарянето @word-needed(на) / събаряйки на / събаря на @form-needed(VERBAL_NOUN)
    naming-an-action.3:
      say: S редовната=regular+DEFINITE проверка=inspection@action-as-noun-with(проверка) на=of оборудването=equipment+DEFINITE | M съществено=substantially | V намалява=reduce | O вероятността=likelihood+DEFINITE от=of:от злополука=accident .
      also: S V (M O)
    naming-an-action.4:
      say: S сътрудничеството=collaboration+DEFINITE ни=our:ни с=with университета=university+DEFINITE | V доведе=lead-to+PAST | O до=to:до откриването=discovery:откриване+VERBAL_NOUN@action-as-noun-with(-не) на=of нов=new вид=species .
      also: O V S
      not: откриването на > откриването @word-needed(на) / откривайки на / да открие на @form-needed(VERBAL_NOUN)
    naming-an-action.5:
      say: S спирането=suspension+VERBAL_NOUN@action-as-noun-with(-не) на=of фериботната=ferry:фериботен+DEFINITE линия=service-transport | V остави=leave-in-state+PAST | O няколко=a-few села=village+PLURAL | C напълно=completely откъснати=isolated .
      also:
        - S V C O
        - спирането на фериботната линия остави няколко села откъснати напълно.
    formal-links.1:
      say: M с_оглед=in-view-of@formal-link-with(с_оглед_на) на=of конструктивните=structural+DEFINITE повреди=damage+PLURAL | S библиотеката=library+DEFINITE | V ще=FUTURE остане=remain | C затворена=closed | T@duration-after-verb за_неопределено_време=indefinitely .
      also: S V C T M / M S V T C / S , M , V C T / M S T V C
      not: с_оглед на > с_оглед от / с_оглед за / с_оглед към @fixed-expression(с_оглед_на)
    formal-links.2:
      say: V пиша=write+i | R [ Ви=you:Вие+DATIVE ] | M във_връзка=with-regard-to@formal-link-with(във_връзка_с) с=with фактурата=invoice+DEFINITE , | O2 която=RELATIVE | V2 изпратихте=send+PAST+you:Вие | T2 миналата=last-previous+DEFINITE седмица=week .
      clauses: 2=in-M
      also: V R M , O2 T2 V2
      not: с > на / към / за @fixed-expression(във_връзка_с)
    formal-links.3:
      say: M поради=owing-to@formal-link-with(поради) техническа=technical неизправност=malfunction | V се=REFLEXIVE наложи=must:налага_се+PAST | Vb да=LINKER отложим=postpone+we | O часа=hour+DEFINITE>appointment Ви=your:Ви+POLITE .
      also:
        - наложи се да отложим часа Ви поради техническа неизправност.
        - наложи се поради техническа неизправност да отложим часа Ви.
        - поради техническа неизправност се наложи да Ви отложим часа.
        - наложи се да Ви отложим часа поради техническа неизправност.
    formal-links.4:
      say: M съгласно=in-accordance-with@formal-link-with(съгласно) новите=new+DEFINITE правила=rule+PLURAL | S всички=all кандидати=applicant+PLURAL | V трябва=must да=LINKER отговарят=meet-satisfy | O на=to едни_и_същи=same:един_и_същ критерии=criterion+PLURAL .
      also: S V O M / S , M , V O
      not: съгласно > съгласни @word-never-changes(съгласно) / съгласно към @word-not-needed(към) / съгласно от @word-not-needed(от)
    formal-links.5:
      say: A@topic-first по_отношение_на=in-terms-of@formal-link-with(по_отношение_на) разходите=cost-noun+PLURAL+DEFINITE | S разликата=difference+DEFINITE между=between двата=two+DEFINITE варианта=option | V е=be | C незначителна=negligible .
      also: S (A V-C)
    story.1:
      say: S докладът=report+DEFINITE на=of Нина=nina | V показа=show+PAST , | L2 че=that-clause | S2 премахването=removal+DEFINITE на=of дивата=wild+DEFINITE растителност=vegetation | V2 е=be | C2 пагубно=detrimental | M2 за=for пчелите=bee+PLURAL+DEFINITE в=in града=town+DEFINITE .
      clauses: 2=O
    story.2:
      say: M с_оглед_на=in-view-of тези=this резултати=result+PLURAL | V препоръчвам=recommend+i | O създаването=create+VERBAL_NOUN на=of ливада=meadow , | P2 където=where-link | V2 да=LINKER>can виреят=flourish | S2 диви_цветя=wildflower+PLURAL .
      clauses: 2=in-O
    story.3:
      say: M поради=owing-to финансови=financial ограничения=constraint+PLURAL | S градът=town+DEFINITE | V можа=can+PAST да=LINKER предложи=offer | O само=only награда=prize за=for градината=garden+DEFINITE с=with най-много=most пчели=bee+PLURAL .
    story.4:
      say: T след=after методична=methodical проверка=inspection на=of четирийсет=forty градини=garden+PLURAL | S журито=judge-contest:жури+DEFINITE | V обяви=announce+PAST | O решението=decision+DEFINITE си=own:си>their .
    story.5:
      say: C победител=winner | V стана=become+PAST>be | S@new-subject-last Омар=omar , | S2 който=RELATIVE | T2 от=since април=april | X2 просто=simply | V2 забравяше=forget+IMPERFECT | V2b да=LINKER окоси=cut:окосявам | O2 тревата=grass+DEFINITE си=own:си>his .
      clauses: 2=in-S
  questions:
    - Защо градът не създаде ливада? | Нямаше пари. | Нямаше земя. | Съмняваше се в доклада.
    - Защо спечели Омар? | Не беше косил тревата си. | Беше засадил рози. | Беше купил пчели.

careful-claims:
  title: Предпазливи твърдения
  patterns:
    tendencies-and-appearances:
      name: Склонности и впечатления
      shape:
        - S е склонен да V
        - S , изглежда , V O
      notes: tendency-with(склонен_съм_да) seeming-with(изглежда) seeming-with(като_че_ли)
      forms: склонен, склонна, склонни
    partial-denial:
      name: Отричаме само част от мисълта
      shape:
        - S не е непременно C
        - не че V , просто V
        - не всичко е C
      notes: partial-denial-with(не_непременно) partial-denial-with(не_че) partial-denial-with(невинаги)
  sentences:
    tendencies-and-appearances.1:
      say: S хората=people+DEFINITE със=with заседнала=sedentary работа=job | T често=often>tend@tendency-with(често) | V страдат=suffer | O от=from болки=pain+PLURAL в=in гърба=back-body+DEFINITE и=and умора=fatigue .
      also:
        - T S V O / S V T O
        - хората със заседнала работа често страдат от умора и болки в гърба.
    tendencies-and-appearances.2:
      say: S новото=new+DEFINITE лекарство=medicine , | X@aside-after-phrase изглежда=seem@seeming-with(изглежда) , | V облекчава=alleviate | O болката=pain+DEFINITE , | L2 без=without да=LINKER | V2 причинява=cause | O2 сериозни=serious странични_ефекти=side-effect+PLURAL .
      also: X , S V O , L2 V2 O2 / L2 V2 O2 , S , X , V O
      not: облекчава > облекчават @verb-agrees / е облекчава @word-not-needed(е) / облекчавайки @form-needed(PRESENT)
    tendencies-and-appearances.3:
      say: C склонна=tend+FEMININE@tendency-with(склонна_съм_да) | V съм=be+i | Vb да=LINKER се=REFLEXIVE доверявам=trust | O на=to интуицията=intuition+DEFINITE [ си=own:си>my ] , | L2 когато=when-link | V2 трябва=must | V2b да=LINKER реша=decide+i | M2 бързо=quickly .
      also:
        - C V Vb O , L2 (V2 M2) V2b / L2 V2 (V2b M2) , (C V) Vb O
        - L2 M2 V2 V2b , (C V) Vb O
      not: склонна съм > съм склонна @clitic-second / склонен съм @form-matches-speaker / склонна @word-needed(съм)
    tendencies-and-appearances.4:
      say: S тази=this картина=painting | X като_че_ли=seem:като_че_ли@seeming-with(като_че_ли) | V изобразява=portray | O семейство=family селяни=peasant+PLURAL , | S2 които=RELATIVE | V2 се=REFLEXIVE връщат=return | P2 от=from нивите=field+PLURAL+DEFINITE .
      clauses: 2=in-O
      also: (X S V / S V X) O , S2 V2 P2
    tendencies-and-appearances.5:
      say: S учениците=student:ученик+PLURAL+DEFINITE | V са=be | C по-склонни=tend+more>likely@tendency-with(по-склонни) | Vb да=LINKER се=REFLEXIVE унасят_в_мечти=daydream , | L2 когато=when-link | S2 уроците=lesson+PLURAL+DEFINITE | V2 са=be | C2 дълги=long и=and еднообразни=monotonous .
      also:
        - L2 S2 V2 C2 , S V C Vb
        - учениците са по-склонни да се унасят в мечти, когато уроците са еднообразни и дълги.
        - S , L2 S2 V2 C2 , V C Vb
        - когато уроците са еднообразни и дълги, учениците са по-склонни да се унасят в мечти.
      not: по-склонни > по-вероятни @word-for-this-sense(склонен,вероятен) / по-склонен / по-склонно @adjective-agrees
    partial-denial.1:
      say: S скъпите=expensive+DEFINITE материали=material+PLURAL | V не=not са=be | X непременно=necessarily@partial-denial-with(не_…_непременно) | C по-издръжливи=durable+more | M от=than евтините=cheap+DEFINITE .
      also:
        - скъпите материали не непременно са по-издръжливи от евтините.
        - не непременно скъпите материали са по-издръжливи от евтините.
      not: не са непременно > не са непременни @word-never-changes(непременно) / не непременно @word-needed(са) / не са нужно @word-for-this-sense(непременно,нужно)
    partial-denial.2:
      say: X@negation-first не=not@partial-denial-with(не_че) че=that-clause | V съм=be+i | C цинична=cynical , | X2 просто=simply | E2 ми=i+DATIVE | V2 трябват=need:трябва_ми | S2 достоверни=credible доказателства=evidence .
      clauses: 2=main
      also: X V C , V2 E2 X2 S2
      not: не че > не какво / няма че / не дали @partial-denial-with(не_че)
    partial-denial.3:
      say: S не=not@partial-denial-with(не_всичко) всичко=everything , | O2 което=RELATIVE | S2 една=one+INDEFINITE фирма=company | V2 може=can | V2b да=LINKER прави=do | M2 законно=legally , | V е=be | C етично=ethical .
      clauses: 2=in-S
      also:
        - S , O2 S2 (V2 M2) V2b , V C / S , O2 (V2 V2b M2 / M2 V2 V2b) S2 , V C
        - не е етично всичко, което една фирма може да прави законно.
        - не е етично всичко, което една фирма може законно да прави.
      not: не всичко > няма всичко / нито всичко / нищо всичко @partial-denial-with(не_всичко)
    partial-denial.4:
      say: V не=not сме=be+we | M напълно=entirely@partial-denial-with(не_…_напълно) | C убедени=convinced , | L2 че=that-clause | S2 предимствата=advantage+PLURAL+DEFINITE | V2 надделяват=outweigh | O2 над=over недостатъците=drawback+PLURAL+DEFINITE .
      clauses: 2=O
      also: V C M , L2 S2 V2 O2
    partial-denial.5:
      say: S най-вещите=knowledgeable+most експерти=expert+PLURAL | T невинаги=always:невинаги+not@partial-denial-with(невинаги) | V са=be | C най-добрите=good+SUPERLATIVE учители=teacher+PLURAL .
      also: T S V C / (C T) V S
    story.1:
      say: M притеснен=apprehensive , | S Лео=leo | V помоли=ask-request:помолвам+PAST | O Сара=sara | Ob за=for откровеното=candid+DEFINITE ѝ=her:ѝ мнение=opinion за=about първата=first+DEFINITE глава=chapter от=of:от романа=novel+DEFINITE му=his:му .
    story.2:
      say: X@negation-first не=not че=that-clause | S главата=chapter+DEFINITE | V е=be | C лоша=bad , | L2 но=but | S2 героинята=heroine+DEFINITE ти=your:ти | T2 често=often>tend | V2 е=be | C2 ужасно=terribly саркастична=sarcastic .
      clauses: 2=main
    story.3:
      say: S това=this:това>that | V не=not е=be | X непременно=necessarily | C недостатък=flaw , | L2 защото=because | S2 тя=she | X2 освен_това=also:освен_това | T2 всеки=every ден=day | V2 спасява=save | O2 животи=life+PLURAL .
    story.4:
      say: S Сара=sara | V продължи=continue+PAST | Vb да=LINKER чете=read | L2 и=and | V2 откри=discover+PAST , | L3 че=that-clause | S3 героинята=heroine+DEFINITE | V3 има=have | O3 разсеян=forgetful съпруг=husband с=with китара=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X като_се_замисля=on-reflection , | S тя=she | V изглежда=seem | C много=very проницателна=perceptive жена=woman с=with безкрайно=immense търпение=patience .
  questions:
    - Какво критикува Сара отначало? | Сарказма на героинята. | Мудния сюжет. | Дългите описания.
    - Защо Сара променя мнението си? | Разпознава себе си. | Лео пренаписва главата. | Омар хвали книгата.

negotiating:
  title: Преговори
  patterns:
    setting-terms:
      name: Поставяме условия за споразумение
      shape:
        - S V , при условие че S V
        - S V , стига S да V
      notes: provided-with(при_условие_че) provided-with(стига_да)
    taking-precautions:
      name: Вземаме предпазни мерки
      shape:
        - V O , в случай че S V
        - трябва да V , иначе ще V
      notes: in-case-with(в_случай_че) otherwise-with(иначе)
  sentences:
    setting-terms.1:
      say: V ще=FUTURE подпишем=sign+we | O договора=contract+DEFINITE , | L2 при_условие=on-condition-that@provided-with(при_условие_че) че=that-clause | V2 поправите=repair+you:Вие | O2 водопровода=plumbing+DEFINITE .
      also: L2 V2 O2 , V O
      not: при_условие че > при_условие @word-needed(че) / при_условие което / при_условие дали @fixed-expression(при_условие_че)
    setting-terms.2:
      say: V ще=FUTURE си=REFLEXIVE разменя=swap+i | O смяната=shift+DEFINITE | M с=with теб=you , | L2 стига=provided-that@provided-with(стига_да) | V2 да=LINKER кажеш=tell+you | R2 на=to управителката=manager:управителка+DEFINITE | T2 предварително=beforehand .
      also:
        - V (O M) , L2 (V2 R2 T2 / V2 T2 R2 / T2 V2 R2) / L2 (V2 R2 T2 / V2 T2 R2 / T2 V2 R2) , V O M
        - ще разменя смяната си с теб, стига да кажеш на управителката предварително.
        - ще разменя смяната си с теб, стига да кажеш предварително на управителката.
        - ще разменя смяната си с теб, стига предварително да кажеш на управителката.
        - ще разменя с теб смяната си, стига да кажеш на управителката предварително.
        - стига да кажеш на управителката предварително, ще разменя смяната си с теб.
        - стига да кажеш предварително на управителката, ще разменя смяната си с теб.
        - стига предварително да кажеш на управителката, ще разменя смяната си с теб.
      not: стига да > стига @word-needed(да) / стига че / стига като @fixed-pair(стига,да)
    setting-terms.3:
      say: S посетителите=visitor+PLURAL+DEFINITE | V могат=can>may-allowed да=LINKER влизат=enter | P в=into лабораторията=laboratory+DEFINITE , | L2 при_условие_че=on-condition-that@provided-with(при_условие_че) | V2 спазват=comply+they | O2 правилата=rule+PLURAL+DEFINITE за=for безопасност=safety .
      also:
        - L2 V2 O2 , S V P / L2 S V2 O2 , V P
        - S , L2 V2 O2 , V P
      not: спазват > да спазват @word-not-needed(да) / спазвайки / спазване @verb-form-after(при_условие_че,PRESENT)
    setting-terms.4:
      say: S [ тя=she ] | V завеща=bequeath+PAST | O къщата=house+DEFINITE [ си=own:си>her ] | R на=to града=town+DEFINITE , | L2 при_условие=on-condition-that@provided-with(при_условие_че) че=that-clause | V2 стане=become | C2 библиотека=library .
      also: S V R O , L2 V2 C2 / V (O R) , L2 S V2 C2 / L2 V2 C2 , S V (O R)
    setting-terms.5:
      say: S банката=bank+DEFINITE | V ще=FUTURE финансира=finance-verb | O проекта=project+DEFINITE , | L2 стига=provided-that@provided-with(стига_да) | V2@verb-before-new-subject да=LINKER го=it:той+ACCUSATIVE ръководи=oversee | S2@new-subject-last опитен=experienced инженер=engineer .
      also:
        - S V O , L2 S2 V2 / L2 (V2 S2) , S V O
        - стига опитен инженер да ръководи проекта, банката ще го финансира.
    taking-precautions.1:
      say: V запазете=keep+IMPERATIVE | O екземпляр=copy от=of:от споразумението=agreement+DEFINITE , | L2 в_случай=in-case@in-case-with(в_случай_че) че=that-clause | S2 изпълнителят=contractor+DEFINITE | V2 размисли=change-mind .
      also:
        - L2 S2 V2 , V O / V O , L2 V2 S2
        - L2 V2 S2 , V O
      not: в_случай че > в_случай @word-needed(че) / в_случай на / в_случай дали @fixed-expression(в_случай_че)
    taking-precautions.2:
      say: V трябва=must | Vb да=LINKER потвърдим=confirm+we | O резервацията=booking+DEFINITE | T днес=today , | L2 иначе=otherwise@otherwise-with(иначе) | V2 ще=FUTURE загубим=lose+we>forfeit | O2 капарото=deposit+DEFINITE .
      clauses: 2=main
      also:
        - (T V Vb O / V T Vb O / V Vb T O) , L2 V2 O2
        - O V Vb T , L2 V2 O2
      not: иначе ще > освен ще / различно ще @otherwise-with(иначе) / иначе @word-needed(ще)
    taking-precautions.3:
      say: V донесох=bring+PAST+i | O няколко=a-few мостри=sample+PLURAL , | L2 в_случай_че=in-case@in-case-with(в_случай_че) | S2 клиентите=client+PLURAL+DEFINITE | V2 искат=want | V2b да=LINKER сравнят=compare | O2 цветовете=color+PLURAL+DEFINITE .
      also: L2 S2 V2 V2b O2 , V O
    taking-precautions.4:
      say: P на=at:на този=this пазар=market | V трябва=must да=LINKER се=REFLEXIVE пазариш=haggle+you , | L2 иначе=otherwise@otherwise-with(иначе) | V2 ще=FUTURE платиш=pay+you | M2 два_пъти=twice повече=more>much .
      clauses: 2=main
      also:
        - (P V) , L2 (V2 M2)
        - трябва на този пазар да се пазариш, иначе ще платиш два пъти повече.
      not: иначе > освен / вместо / друго @otherwise-with(иначе)
    taking-precautions.5:
      say: X [ моля=please ] , | V формулирайте=formulate+IMPERATIVE | O изискванията=requirement+PLURAL+DEFINITE [ си=own:си>your ] | M ясно=clearly , | L2 в_противен_случай=otherwise:в_противен_случай@otherwise-with(в_противен_случай) | V2 ще=FUTURE има=exist | O2 недоразумения=misunderstanding+PLURAL | T2 [ още=already:още ] от=from началото=outset+DEFINITE .
      clauses: 2=main
      also:
        - (X , V (O M) / X , M V O / V (O M) , X) , L2 (V2 O2 T2 / T2 V2 O2)
        - X , V (O M) , L2 V2 T2 O2 / V , X , (O M) , L2 (V2-O2 T2)
    story.1:
      say: S Мия=mia | V искаше=want+IMPERFECT | Vb да=LINKER наеме=rent-verb | O празната=empty+DEFINITE работилница=workshop на=of господин_Силва=mr-silva , | L2 но=but | V2 се=REFLEXIVE опасяваше=fear-verb+IMPERFECT , | L3 че=that-clause | S3 цената=price+DEFINITE | V3 ще=FUTURE е=be | C3 непосилна=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V подготви=prepare:подготвям+PAST+she | O обстойна=elaborate:обстоен реч=speech , | L2 в_случай_че=in-case | V2 се=REFLEXIVE наложи=must:налага_се | V2b да=LINKER се=REFLEXIVE пазари=haggle | M2 с=with него=he .
    story.3:
      say: V можете=can+you:Вие>may-allowed | Vb да=LINKER я=it:тя+ACCUSATIVE използвате=use | M безплатно=for-free , | L2 при_условие_че=on-condition-that | T2 в=on:в неделя=sunday | V2 пиете=drink+you:Вие | O2 чай=tea | M2 с=with мен=i .
    story.4:
      say: V трябва=must | Vb да=LINKER ми=i+DATIVE позволите=let+you:Вие | S2 аз=i | V2 да=LINKER нося=bring:нося | O2 сладкиша=cake:сладкиш+DEFINITE , | L3 иначе=otherwise | V3 не=not мога=can+i да=LINKER приема=accept | O3 предложението=offer-noun+DEFINITE Ви=your:Ви+POLITE .
      clauses: 2=O 3=main
    story.5:
      say: S неделният=sunday:неделен+DEFINITE им=their:им чай=tea | V стана=become+PAST | C единствената=only-adj+DEFINITE среща=appointment:среща , | M2 за=for която=RELATIVE | S2 Мия=mia | T2 никога=never | V2 не=not закъсняваше=late:закъснявам+IMPERFECT .
      clauses: 2=in-C
  questions:
    - Какво иска господин Силва в замяна? | Компания в неделя. | Помощ в градината. | Малък наем.
    - За какво настоява Мия? | Да носи сладкиша. | Да боядиса стените. | Да подпишат договор.

drama:
  title: Драма
  patterns:
    instant-succession:
      name: Едно събитие веднага след друго
      shape:
        - едва S беше V+л , и S V
        - тъкмо S беше V+л , когато S V
      notes: as-soon-as-with(едва) earlier-past-with(бях_отворил)
    not-until-then:
      name: Подчертаваме колко късно става нещо
      shape:
        - едва след като V , S V
        - чак когато S V , S V
      notes: only-after-with(едва) only-after-with(чак)
  sentences:
    instant-succession.1:
      say: T едва=no-sooner@as-soon-as-with(едва_…_и) | V се=REFLEXIVE бяхме=PAST_PERFECT+we качили=climb | P в=into кануто=canoe+DEFINITE , | L2 и=and>than | S2 [ то=it ] | V2 започна=begin+PAST | V2b да=LINKER потъва=sink-verb .
      clauses: 2=main
      also:
        - едва бяхме се качили в кануто, и то започна да потъва.
        - едва се бяхме качили, и кануто започна да потъва.
      not: и > отколкото / от / колкото @fixed-pair(едва,и)
    instant-succession.2:
      say: S бурята=storm+DEFINITE | T едва=no-sooner@as-soon-as-with(едва_…_когато) | V беше=PAST_PERFECT стигнала=reach | P [ до=to:до ] града=town+DEFINITE , | L2 когато=when-link>than | S2 лампите=light-lamp+PLURAL+DEFINITE | V2 започнаха=begin+PAST | V2b да=LINKER примигват=flicker:примигвам .
      also:
        - T (S V) P , L2 S2 V2 V2b
        - (S T V / T S V / T V S) P , L2 V2 V2b S2
        - бурята беше едва стигнала до града, когато лампите започнаха да примигват.
    instant-succession.3:
      say: T едва=hardly@as-soon-as-with(едва_…_когато) | V бях=PAST_PERFECT+i отворил=open | O портата=gate+DEFINITE , | L2 когато=when-link | O2 ме=i+ACCUSATIVE | V2@verb-before-new-subject нападна=attack+PAST | S2@new-subject-last [ една=one+INDEFINITE ] свирепа=ferocious гъска=goose .
      also:
        - T V O , L2 S2 O2 V2
        - бях едва отворил портата, когато ме нападна една свирепа гъска.
      not: бях отворил > бях отворих @verb-form-after(бях,PARTICIPLE) / имах отворил @auxiliary-forms-tense(бях,PAST_PERFECT) / ще отворя @tense-matches-time
    instant-succession.4:
      say: T тъкмо=just:тъкмо>no-sooner@as-soon-as-with(тъкмо_…_и) | V купиха=buy+PAST+they | O акциите=share-stock+PLURAL+DEFINITE , | L2 и=and>than | S2 цената=price+DEFINITE | V2 се=REFLEXIVE срина=plummet+PAST .
      clauses: 2=main
      also: T V O , L2 V2 S2
      not: и > отколкото / от / да @fixed-pair(тъкмо,и)
    instant-succession.5:
      say: S Том=tom | T едва=barely@as-soon-as-with(едва_…_когато) | V беше=PAST_PERFECT сложил=put | O рибата=fish+DEFINITE | P на=on масата=table+DEFINITE , | L2 когато=when-link | S2 котката=cat+DEFINITE | V2 се=REFLEXIVE нахвърли=pounce+PAST | P2 върху=on:върху нея=it:тя .
      also:
        - (S T) V (O P) , L2 (S2 V2 P2 / P2 V2 S2)
        - T V S O P , L2 S2 V2 P2
        - Том беше едва сложил рибата на масата, когато котката се нахвърли върху нея.
    not-until-then.1:
      say: L2 едва=only:едва@only-after-with(едва) след=after като=LINKER | V2 платих=pay+PAST+i , | V осъзнах=realize+PAST+i | C3 колко=how:колко наивен=naive | V3 съм=AUXILIARY+i бил=be+PARTICIPLE .
      clauses: 3=O
      also:
        - V C3 V3 L2 V2
        - едва след като платих, осъзнах колко съм бил наивен.
        - осъзнах колко съм бил наивен едва след като платих.
      not: едва след като > след едва като @particle-before-focus(едва) / едва след @word-needed(като) / едва след да @fixed-pair(след,като)
    not-until-then.2:
      say: L2 чак=only:чак>until@only-after-with(чак) когато=when-link | S2 мъглата=fog+DEFINITE | V2 се=REFLEXIVE разсея=clear-disperse+PAST , | V видяхме=see+PAST+we | O силуета=silhouette+DEFINITE на=of замъка=castle+DEFINITE .
      also: L2 V2 S2 , V O / V O L2 (S2 V2)
      not: чак когато > чак кога @word-for-this-sense(когато,кога) / не до / чак до @only-after-with(чак_когато)
    not-until-then.3:
      say: T@emphasis-first едва=only:едва@only-after-with(едва) след=after дълго=long разследване=investigation | S директорът=director+DEFINITE | V призна=admit+PAST , | L2 че=that-clause | V2 е=AUXILIARY вземал=take+PARTICIPLE | O2 подкупи=bribe+PLURAL .
      clauses: 2=O
      also: S (T V) , L2 V2 O2 / S V , L2 V2 O2 , T / T V S , L2 V2 O2
    not-until-then.4:
      say: S тези=this семена=seed+PLURAL | V няма=not+FUTURE да=LINKER поникнат=sprout , | L2 докато=until@until-with(докато) | S2 почвата=soil+DEFINITE | V2 не=not@empty-negative(докато) стане=become>be | C2 достатъчно=enough топла=warm .
      also:
        - L2 S2 V2 C2 , S V / S V , L2 V2 (C2 S2)
        - S , L2 S2 V2 C2 , V
      not: не стане > няма стане @empty-negative(докато) / не ще стане @present-for-future / стане не @negation-before-verb
    not-until-then.5:
      say: L2 едва=only:едва@only-after-with(едва) когато=when-link | V2 стигнете=reach+you-plural | P2 [ до=to:до ] върха=summit+DEFINITE , | V ще=FUTURE видите=see+you-plural | O цялата=whole+DEFINITE панорама=panorama .
      also: (V O) L2 V2 P2
    story.1:
      say: S Лео=leo | T едва=no-sooner | V беше=PAST_PERFECT стигнал=reach | P до=to:до моста=bridge+DEFINITE , | L2 когато=when-link>than | V2 видя=see+PAST+he | P2 в=in реката=river+DEFINITE | O2 малка=small ръка=hand .
    story.2:
      say: M инстинктивно=instinctively | V се=REFLEXIVE хвърли=plunge+PAST+he | P в=into ледената=icy+DEFINITE вода=water | L2 и=and | M2 яростно=fiercely | V2 се=REFLEXIVE бори=fight+PAST | O2 с=with>against течението=current-water+DEFINITE .
      clauses: 2=main
    story.3:
      say: L2 едва=only:едва след=after като=LINKER | V2 доплува=swim:доплувам+PAST+he | P2 обратно=back , | V забеляза=notice+PAST+he , | L3 че=that-clause | V3 е=AUXILIARY+he спасил=rescue+PARTICIPLE | O3 голяма=large кукла=doll .
      clauses: 3=O
    story.4:
      say: S положението=situation+DEFINITE | V изглеждаше=seem+IMPERFECT | C нелепо=ludicrous , | L2 докато=until | S2 малката=small+DEFINITE дъщеря=daughter на=of Сара=sara | V2 не=not дотича=run:дотичвам+come+PAST | P2 при=to:при него=he , | M2 цялата=whole+DEFINITE в=in сълзи=tear+PLURAL .
    story.5:
      say: T цял=whole>all ден=day | V търси=search+she | O тази=this>that кукла=doll , | L2 така_че=so:така_че | T2 сега=now | S2 ти=you | V2 си=be | C2 нейният=her+DEFINITE герой=hero .
      clauses: 2=main
  questions:
    - Какво извади Лео от реката? | Кукла. | Дете. | Куче.
    - Кой се зарадва най-много на спасяването? | Дъщерята на Сара. | По-малката сестра на Том. | Шефката на Мия.

likeness:
  title: Прилики
  patterns:
    imagined-likeness:
      name: Сравняваме с нещо въображаемо
      shape: S V , сякаш S V
      notes: as-if-with(сякаш) as-if-with(като_че_ли) verb-form-after(сякаш,INDICATIVE)
    drawing-a-parallel:
      name: Правим паралел
      shape: както S V , така и S V
      notes: just-as-with(както) fixed-pair(както,така_и) definite-for-general
  sentences:
    imagined-likeness.1:
      say: S [ той=he ] | V говори=speak>talk | R на=to колегите=colleague+PLURAL+DEFINITE [ си=own:си>his ] | M [ така=thus ] , | L2 сякаш=as-if@as-if-with(сякаш) | V2 са=be+they | C2 негови=his подчинени=subordinate+PLURAL .
      also: S (V M R / M V R / R V M) , L2 V2 C2
      not: сякаш са > сякаш ако са @word-not-needed(ако) / сякаш бъдат / сякаш биха @verb-form-after(сякаш,INDICATIVE)
    imagined-likeness.2:
      say: S тя=she | V се=REFLEXIVE усмихна=smile+PAST | M самодоволно=smugly , | L2 сякаш=as-if@as-if-with(сякаш) | V2 знаеше=know+IMPERFECT | O2 отговора=answer-noun+DEFINITE | T2 от=from самото=self:сам+DEFINITE начало=beginning .
      also:
        - S (V M) , L2 (V2 O2 T2 / T2 V2 O2 / V2 T2 O2)
        - усмихна се самодоволно, сякаш знаеше отговора от самото начало.
        - M V , L2 (T2 V2-O2) ~S
    imagined-likeness.3:
      say: M защо=why | O ме=i+ACCUSATIVE | V@verb-after-clitics гледаш=look+you | Mb [ така=thus ] , | L2 сякаш=as-if@as-if-with(сякаш) | V2 съм=AUXILIARY+i казал=say+PARTICIPLE | O2 нещо=something нетактично=insensitive ?
      also: M Mb O V , L2 V2 O2
      not: сякаш > като ако / както ако / дали @as-if-with(сякаш)
    imagined-likeness.4:
      say: S старата=old+DEFINITE пералня=washing-machine | V боботи=rumble , | L2 като_че_ли=as-if:като_че_ли@as-if-with(като_че_ли) | P2 през=through кухнята=kitchen+DEFINITE | V2 минава=pass | S2@new-subject-last влак=train .
      also:
        - S V , L2 (S2 V2) P2
        - S V , L2 P2 S2 V2
    imagined-likeness.5:
      say: V използваме=use+we | O водата=water+DEFINITE | M [ така=thus ] , | L2 сякаш=as-if@as-if-with(сякаш) | S2 ресурсите=resource+PLURAL+DEFINITE на=of планетата=planet+DEFINITE [ ни=our:ни ] | V2 са=be | C2 неизчерпаеми=limitless .
      also: (M V) O , L2 S2 V2 C2
      not: са > бъдат / биха @verb-form-after(сякаш,INDICATIVE) / е @verb-agrees
    drawing-a-parallel.1:
      say: L2 както=just-as@just-as-with(както) | S2 бегачът=runner+DEFINITE | V2 има_нужда=need | O2 от=of:от издръжливост=stamina , | L@correlative-opens-main(така) така=thus | S [ и=also:и ] писателят=writer+DEFINITE | V има_нужда=need | O от=of:от търпение=patience .
      also:
        - S V O , L L2 S2 V2 O2
        - S V O , L2 S2 V2 O2 ~L
        - L2 S2 V2 O2 , L S – O ~V
        - L2 S2 V2 O2 , S V O ~L
        - L L2 S2 V2 O2 , S V O
      not: така > толкова / такъв / затова @fixed-pair(както,така)
    drawing-a-parallel.2:
      say: L2 както=just-as@just-as-with(както) | S2 една=one+INDEFINITE песен=song | V2 може=can да=LINKER събуди=evoke | O2 спомени=memory-recollection+PLURAL , | L@correlative-opens-main(така) така=thus | V@verb-before-new-subject може=can [ да=LINKER ги=they+ACCUSATIVE събуди=evoke ] | S@new-subject-last и=also:и [ една=one+INDEFINITE ] позната=familiar миризма=smell-noun .
      also:
        - L2 S2 V2 O2 , L S V
        - L2 S2 V2 O2 , L S ~V
    drawing-a-parallel.3:
      say: L2 както=just-as@just-as-with(както) | S2 паразитите=parasite+PLURAL+DEFINITE | V2 отслабват=weaken | O2 дървото=tree+DEFINITE , | L@correlative-opens-main(така) така=thus | S [ и=also:и ] измамата=deceit+DEFINITE | V отслабва=weaken | O приятелството=friendship+DEFINITE .
      also:
        - S V O L , L2 S2 V2 O2
        - S V O , L2 S2 V2 O2 ~L
        - L2 S2 V2 O2 , S V O ~L
        - L L2 S2 V2 O2 , S V O
      not: както > как @word-for-this-sense(както,как) / колкото / каквото @fixed-pair(както,така)
    drawing-a-parallel.4:
      say: L2 както=just-as@just-as-with(както) | S2 [ аз=i ] | V2 се=REFLEXIVE учих=learn:уча_се+PAST | O2 от=from предшественичката=predecessor:предшественичка+DEFINITE си=own:си>my , | L@correlative-opens-main(така) така=thus | S [ и=also:и ] Вие=you:Вие+POLITE | V ще=FUTURE се=REFLEXIVE учите=learn:уча_се | O от=from мен=i .
      also:
        - S V O , L L2 S2 V2 O2
        - S V O , L2 S2 V2 O2 ~L
        - L2 S2 V2 O2 , S V O ~L
        - L L2 S2 V2 O2 , S V O
      not: така > толкова / такова / колкото @fixed-pair(както,така)
    drawing-a-parallel.5:
      say: S децата=child+PLURAL+DEFINITE | V разчитат=rely | O на=on родителите=parent+PLURAL+DEFINITE [ си=own:си>their ] | M за=for утеха=reassurance , | L2 [ точно=exactly ] както=just-as@just-as-with(както) | S2 растенията=plant+PLURAL+DEFINITE | V2 [ разчитат=rely ] | O2 на=on светлината=light+DEFINITE .
      also: (S V M O / M S V O) , L2 S2 V2 O2 / L2 S2 V2 O2 , S V (O M)
    story.1:
      say: S новата=new+DEFINITE стажантка=apprentice:стажантка на=of Том=tom | V се=REFLEXIVE втренчи=stare+PAST | O в=at загорелия=burn:загарям+PARTICIPLE си=own:си>her сос=sauce , | L2 сякаш=as-if | S2 светът=world+DEFINITE | V2 беше=PAST_PERFECT свършил=end-verb .
    story.2:
      say: L2 както=just-as | S2 детето=child+DEFINITE | V2 се=REFLEXIVE учи=learn:уча_се | V2b да=LINKER ходи=walk:ходя | M2 с=with>by падане=fall+VERBAL_NOUN , | L@correlative-opens-main(така) така=thus | S и=also:и готвачът=cook-noun+DEFINITE | V се=REFLEXIVE учи=learn:уча_се | M от=from>through грешките=mistake+PLURAL+DEFINITE си=own:си .
    story.3:
      say: S той=he | V извади=take-out+PAST | O напълно=completely черен=black тиган=frying-pan , | V2 държейки=hold+CONVERB | O2@pronoun-attached-after-verb го=it:той+ACCUSATIVE | M2 така=thus , | L3 сякаш=as-if | V3 е=be | C3 скъпоценен_камък=gem+precious .
      clauses: 3=under-2
    story.4:
      say: V изгорих=burn+PAST+i | O го=it:той+ACCUSATIVE>this | T в=on:в първия=first+DEFINITE си=own:си>my ден=day като=as готвач=cook-noun | L2 и=and | S2 пожарникарите=firefighter+PLURAL+DEFINITE | V2 трябваше=must+PAST да=LINKER идват=come | T2 два_пъти=twice .
      clauses: 2=main
    story.5:
      say: S тя=she | V се=REFLEXIVE засмя=laugh:засмивам_се+PAST | L2 и=and | V2 започна=begin+PAST | T2 отново=again , | L3 а=and:а | T3 сега=now | P3 над=over печката=stove+DEFINITE | V3@verb-before-new-subject висят=hang | S3@new-subject-last два=two черни=black тигана=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Защо стажантката беше разстроена? | Беше загорила един сос. | Беше счупила чиния. | Том ѝ се беше развикал.
    - Кой беше съсипал стария тиган? | Том. | Омар. | Нина.

degrees:
  title: Степени
  patterns:
    even-less-likely:
      name: Изключваме нещо още по-малко вероятно
      shape:
        - S не V O , камо ли O
        - S едва V , камо ли да V
      notes: let-alone-with(камо_ли) repeat-left-out
    correcting-an-impression:
      name: Поправяме погрешно впечатление
      shape:
        - S не само не V , но и V
        - S е не толкова C , колкото C
      notes: far-from-with(не_само_не) far-from-with(далеч_не) not-so-much-with(не_толкова_…_колкото)
  sentences:
    even-less-likely.1:
      say: S Омар=omar | M едва=barely | V може=can | Vb да=LINKER свари=boil:сварявам | O [ едно=one ] яйце=egg , | L2 камо_ли=let-alone@let-alone-with(камо_ли) | V2 да=LINKER приготви=prepare | O2 сложна=elaborate вечеря=dinner .
      clauses: 2=main
      also:
        - (S O M V Vb / S M V O Vb) , L2 V2 O2
        - S V M Vb O , L2 V2 O2
      not: камо_ли да > камо_ли @word-needed(да) / камо да / оставям сам да @fixed-expression(камо_ли)
    even-less-likely.2:
      say: V нямам=have:нямам+not+i | O време=time | V2 да=LINKER прочета=read:прочитам | O2 резюмето=synopsis+DEFINITE , | O2b [ а=and:а ] камо_ли=let-alone@let-alone-with(камо_ли) целия=whole+DEFINITE сценарий=screenplay .
      clauses: 2=in-O
      also: (V O O2 V2 / O2 V O V2) , O2b
    even-less-likely.3:
      say: V не=not можем=can+we да=LINKER си=REFLEXIVE позволим=afford | O апартамент=apartment в=in предградията=suburb+PLURAL+DEFINITE>suburban , | Ob камо_ли=let-alone@let-alone-with(камо_ли) къща=house на=on брега=waterfront+DEFINITE .
      also: O V , Ob
      not: камо_ли > камо / дали @fixed-expression(камо_ли) / камо_ли че @word-not-needed(че)
    even-less-likely.4:
      say: S дори=even професионалист=professional-noun | V не=not би=CONDITIONAL могъл=can да=LINKER работи=work | M с=with такава=such прецизност=precision , | Sb@long-phrase-last камо_ли=let-alone@let-alone-with(камо_ли) любител=amateur .
      also: M (S V) , Sb / S , Sb , V M
      not: камо_ли > отколкото / камо @let-alone-with(камо_ли) / камо_ли от @word-not-needed(от)
    even-less-likely.5:
      say: S [ той=he ] | T никога=never | V не=not показа=show+PAST | O [ никакво=none>any ] разкаяние=remorse , | L2 камо_ли=let-alone@let-alone-with(камо_ли) | V2 да=LINKER се=REFLEXIVE извини=apologize | M2 за=for непростимото=inexcusable+DEFINITE си=own:си>his поведение=behavior .
      clauses: 2=main
      also: (S V T O / T S V O) , L2 V2 M2
    correcting-an-impression.1:
      say: S селяните=villager+PLURAL+DEFINITE | X@particle-before-focus(не_само) не_само=not+only>far-from@far-from-with(не_само_не) [ че=that-clause ] | V не=not бяха=be+PAST | C враждебни=hostile , | L2 но=but [ и=even:и ] | O2 ни=we+ACCUSATIVE | V2 поканиха=invite:поканвам+PAST | V3 да=LINKER споделим=share | O3 трапезата=meal:трапеза+DEFINITE им=their:им .
      clauses: 2=main 3=O2b
      also: X S V C , L2 O2 V2 V3 O3
      not: но и > отколкото / нито / колкото @fixed-pair(не_само,но_и)
    correcting-an-impression.2:
      say: S стойността=value+DEFINITE на=of този=this пръстен=ring | V е=be | C не=not толкова=so-degree@not-so-much-with(не_толкова_…_колкото) финансова=financial , | Cb колкото=as:колкото сантиментална=sentimental .
      also: стойността на този пръстен не е толкова финансова, колкото сантиментална.
      not: колкото > като / колко / че @fixed-pair(толкова,колкото)
    correcting-an-impression.3:
      say: S тези=this бюрократични=bureaucratic процедури=procedure+PLURAL | X@particle-before-focus(не_само) не_само=not+only>far-from@far-from-with(не_само_не) | V не=not пестят=save-economize | O време=time , | L2 но=but [ и=even:и ] | M2@manner-before-verb неимоверно=enormously | V2 усложняват=complicate | O2 работата=work-noun+DEFINITE ни=our:ни .
      clauses: 2=main
      also:
        - S X V O , L2 V2 (M2 O2)
        - тези бюрократични процедури не само не пестят време, но и неимоверно ни усложняват работата.
        - тези бюрократични процедури не само не пестят време, но и ни усложняват работата неимоверно.
    correcting-an-impression.4:
      say: S успехът=success+DEFINITE ѝ=her:ѝ | V идва=come | M не=not толкова=so-degree@not-so-much-with(не_толкова_…_колкото) от=from късмет=luck , | Mb колкото=as:колкото от=from добросъвестна=conscientious работа=work-noun .
      also: успехът ѝ не идва толкова от късмет, колкото от добросъвестна работа.
      not: толкова > така / такъв / твърде @fixed-pair(толкова,колкото)
    correcting-an-impression.5:
      say: S книгата=book+DEFINITE Ви=your:Ви+POLITE | X далеч=far>far-from@far-from-with(далеч_не) | V не=not е=be | C повърхностна=superficial , | L2 а=but-rather | V2 повдига=raise-question | O2 дълбоки=profound въпроси=question+PLURAL за=about несправедливостта=injustice+DEFINITE .
      clauses: 2=main
      also: S X V C , V2 O2 ~L2
    story.1:
      say: T преди=before първата=first+DEFINITE си=own:си>her публична=public лекция=lecture | S Нина=nina | V не=not можеше=can+IMPERFECT да=LINKER се=REFLEXIVE отпусне=relax , | L2 камо_ли=let-alone | V2 да=LINKER спи=sleep .
      clauses: 2=main
    story.2:
      say: V страхувам=afraid:страхувам_се+i се=REFLEXIVE | O не=not толкова=so-degree от=of:от говоренето=speak+VERBAL_NOUN , | Ob колкото=as:колкото от=of:от въпросите=question+PLURAL+DEFINITE на=of онзи=that ексцентричен=eccentric професор=professor .
    story.3:
      say: X@comment-first за=for неин=her ужас=dismay:ужас | S професорът=professor+DEFINITE | V се=REFLEXIVE мръщи=frown+PAST | T през=during>throughout цялата=whole+DEFINITE лекция=lecture , | L2 а=and:а | T2 после=then | V2 вдигна=raise:вдигам+PAST | O2 ръка=hand .
      clauses: 2=main
    story.4:
      say: S той=he | X@particle-before-focus(не_само) не_само=not+only>far-from | V не=not разкритикува=criticize:разкритикувам+PAST | O изследването=research+DEFINITE ѝ=her:ѝ , | L2 но=but | O2 го=it+ACCUSATIVE | V2 нарече=call-name+PAST | C2 задълбочено=insightful | L3 и=and | R3 ѝ=she+DATIVE | V3 предложи=offer+PAST | O3 сътрудничество=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V мръщел=frown+EVIDENTIAL+he@hearsay-form се=REFLEXIVE | L2 само=only защото=because | V2 бил=AUXILIARY+EVIDENTIAL забравил=forget>leave-behind | O2 очилата=glasses+DEFINITE си=own:си>his | P2 във=on:в влака=train+DEFINITE .
  questions:
    - Какво предложи професорът? | Да работи с Нина. | Да публикува лекцията ѝ. | Да поправи грешките ѝ.
    - Защо професорът се беше мръщил? | Беше без очилата си. | Не чуваше добре. | Болеше го главата.
