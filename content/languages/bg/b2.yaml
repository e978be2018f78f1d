imagining:
  title: Въображение
  patterns:
    unreal-condition:
      name: Ако нещата бяха различни
      shape:
        - ако S V+ше , S би V+л
        - ако S V+ше , S щеше да V
      notes: unreal-condition-with(ако_имах) past-form-for-unreal unreal-result-with(бих)
      forms:
        - бих, би, би, бихме, бихте, биха
        - ще купим → щяхме да купим
    making-wishes:
      name: Желания
      shape:
        - иска ми се да V
        - на E му се иска да V
      notes: wish-with(иска_ми_се) experiencer-case(DATIVE) past-form-for-unreal
      forms:
        - имам → иска ми се да имах
        - е → иска ѝ се да беше
  sentences:
    unreal-condition.1:
      say: L2 ако=if | V2 имах=have+IMPERFECT+i@past-form-for-unreal | O2 повече=more време=time , | V бих=CONDITIONAL+i@unreal-result-with(бих) научила=learn | O още=more:още>other един=one език=language .
      also: V O , L2 V2 O2
      not: бих научила > бих науча / бих научих @verb-form-after(бих,PARTICIPLE) / бих научил @form-matches-speaker
    unreal-condition.2:
      say: O какво=what | V би=CONDITIONAL+you@unreal-result-with(би) направил=do:направя , | L2 ако=if | V2 беше=be+PAST+you@past-form-for-unreal | C2 милионер=millionaire ?
      also: L2 V2 C2 , O V
      not: беше > би / ще беше / би беше @unreal-condition-with(ако_беше)
    unreal-condition.3:
      say: L2 ако=if | S2 заплатите=salary+PLURAL+DEFINITE ни=our:ни | V2 бяха=be+PAST@past-form-for-unreal | C2 по-високи=high+COMPARATIVE , | V щяхме=CONDITIONAL+we@unreal-result-with(щяхме_да) да=LINKER [ си=REFLEXIVE ] купим=buy | O по-голям=big+COMPARATIVE апартамент=apartment .
      also:
        - V O , L2 (S2 V2-C2) / L2 V2 C2 S2 , V O
        - ако ни бяха по-високи заплатите, щяхме да си купим по-голям апартамент.
        - щяхме да си купим по-голям апартамент, ако ни бяха по-високи заплатите.
      not: щяхме да > щяхме @word-needed(да) / бихме да @verb-form-after(бихме,PARTICIPLE) / щяха да @verb-agrees
    unreal-condition.4:
      say: S велосипедистите=cyclist+PLURAL+DEFINITE | V биха=CONDITIONAL@unreal-result-with(биха) се=REFLEXIVE чувствали=feel | C по-сигурни=safe:сигурен+COMPARATIVE , | L2 ако=if | S2 този=this тунел=tunnel | V2 имаше=have+IMPERFECT | O2 по-добро=good+COMPARATIVE осветление=lighting .
      also:
        - L2 S2 V2 O2 , S V C
        - S , L2 S2 V2 O2 , V C
    unreal-condition.5:
      say: L2 ако=if | S2 пчелите=bee+PLURAL+DEFINITE | V2 изчезнеха=disappear+IMPERFECT@past-form-for-unreal , | S много=many растителни=plant:растителен видове=species+PLURAL | V не=not биха=CONDITIONAL оцелели=survive .
      also: L2 V2 S2 , S V / S V , L2 (S2 V2)
      not: не биха оцелели > биха не оцелели @negation-before-verb / не биха оцелеят @verb-form-after(биха,PARTICIPLE) / не би оцелели @verb-agrees
    making-wishes.1:
      say: V иска=wish@wish-with(иска_ми_се) | E ми=i+DATIVE | X се=REFLEXIVE>wish | V2 да=LINKER имах=have+IMPERFECT+i@past-form-for-unreal | O2 повече=more енергия=energy | T2 сутрин=morning+in .
      clauses: 2=O
      also: V E X (T2 V2) O2 / T2 E X V V2 O2
      not: иска ми се > ми се иска @clitic-second / иска се ми @clitic-cluster / иска ме се @experiencer-case(DATIVE)
    making-wishes.2:
      say: V иска=wish@wish-with(иска_ми_се) | E ми=i+DATIVE | X се=REFLEXIVE>wish | S2 съквартирантката=roommate:съквартирантка+DEFINITE [ ми=my:ми ] | V2 да=LINKER не=not хъркаше=snore+IMPERFECT | M2 толкова=so-degree силно=loudly .
      clauses: 2=O
      also: V E X V2 M2 S2
      not: да не хъркаше > да хъркаше не @negation-before-verb / не хъркаше @word-needed(да) / че не хъркаше @verb-linker(да)
    making-wishes.3:
      say: E на=to Сара=sara | Eb ѝ=she+DATIVE@pronoun-repeats-noun(ѝ) | V се=REFLEXIVE иска=wish | S2 графикът=schedule+DEFINITE [ ѝ=her:ѝ ] | P2@place-after-subject в=at болницата=hospital+DEFINITE | V2 да=LINKER беше=be+PAST@past-form-for-unreal | C2 по-гъвкав=flexible+more .
      clauses: 2=O
      also: E Eb V (P2 S2 V2 C2 / V2 C2 S2 P2 / S2 V2 C2 P2)
      not: на Сара ѝ се > Сара се @word-needed(ѝ) / на Сара я се @experiencer-case(DATIVE) / на Сара се ѝ @clitic-cluster
    making-wishes.4:
      say: V иска=wish@wish-with(иска_ни_се) | E ни=we+DATIVE | X се=REFLEXIVE>wish | V2 [ да=LINKER можеше=can+IMPERFECT+you ] да=LINKER видиш=see | O2 тази=this дъга=rainbow | M2 [ заедно=together ] с=with нас=we .
      clauses: 2=O
      also:
        - V E X V2 M2 O2
        - иска ни се да можеше заедно с нас да видиш тази дъга.
    making-wishes.5:
      say: V иска=wish@wish-with(иска_Ви_се) ли=QUESTION | E@clitic-cluster Ви=you:Вие+DATIVE | X се=REFLEXIVE>wish | T понякога=sometimes>ever | V2 да=LINKER живеехте=live+IMPERFECT | P2 в=in тихо=quiet предградие=suburb ?
      clauses: 2=O
      also: T V E X V2 P2
    story.1:
      say: M уморен=tired и=and мрачен=gloomy , | S Том=tom | V бели=peel | O картофи=potato+PLURAL | P в=in горещата=hot+DEFINITE си=own:си>his кухня=kitchen .
    story.2:
      say: V иска=wish | E ми=i+DATIVE | X се=REFLEXIVE>wish | V2 да=LINKER имах=have+IMPERFECT+i | O2 яхта=yacht | M2 вместо=instead-of ресторант=restaurant .
      clauses: 2=O
    story.3:
      say: L2 ако=if | V2 имаше=have+IMPERFECT+you | O2 яхта=yacht , | O какво=what | V@verb-after-focus щеше=CONDITIONAL да=LINKER правиш=do+you | T по=PARTICLE цял=whole>all ден=day ?
    story.4:
      say: V щях=CONDITIONAL+i да=LINKER отплавам=sail:отплавам | P до=to:до някой=some:някой остров=island | L2 и=and | V2 да=LINKER готвя=cook | O2 рибена=fish:рибен яхния=stew | R2 за=for селяните=villager+PLURAL+DEFINITE .
      clauses: 2=main
    story.5:
      say: X честито=congratulations , | T току-що=just | V отвори=open+PAST+you | O още=more:още>other един=one ресторант=restaurant !
  questions:
    - Какво прави Том, докато мечтае? | Бели картофи. | Мие съдове. | Пече хляб.
    - Какво би правил Том на острова? | Би готвил за хората. | Би спал на плажа. | Би построил къща.

regrets:
  title: Съжаления
  patterns:
    unreal-past:
      name: Ако миналото беше друго
      shape:
        - ако S беше V+л , S щеше да V
        - ако S беше V+л , S нямаше да V
      notes: unreal-past-with(ако_бях_тръгнала) unreal-result-with(щях_да) negation-with(нямаше_да)
      forms: щях, щеше, щеше, щяхме, щяхте, щяха
    past-mistakes:
      name: Какво е трябвало да се направи
      shape:
        - S трябваше да V O
        - S не трябваше да V O
      notes: should-have-with(трябваше_да) word-never-changes(трябваше) verb-form-after(да,PRESENT)
  sentences:
    unreal-past.1:
      say: L2 ако=if | V2 бях=PAST_PERFECT+i@unreal-past-with(ако_бях_тръгнала) тръгнала=leave | T2 по-рано=early+COMPARATIVE , | V щях=CONDITIONAL+i@unreal-result-with(щях_да) да=LINKER хвана=catch-transport | O влака=train+DEFINITE .
      also: V O , L2 (V2 T2) / L2 T2 V2 , V O
      not: щях да хвана > щях да хванах / щях да хванала @verb-form-after(да,PRESENT) / щях хвана @word-needed(да)
    unreal-past.2:
      say: L2 ако=if | V2 беше=PAST_PERFECT+you следвал=follow | O2 рецептата=recipe+DEFINITE , | S палачинките=pancake+PLURAL+DEFINITE | V нямаше=not+CONDITIONAL@unreal-result-with(нямаше_да) да=LINKER загорят=burn-intransitive .
      also: (S V) , L2 V2 O2 / L2 V2 O2 , V S
      not: нямаше да загорят > нямаха да загорят @word-never-changes(нямаше) / нямаше да загоряха @verb-form-after(да,PRESENT) / не нямаше да загорят @negative-in-verb
    unreal-past.3:
      say: V щяхме=CONDITIONAL+we да=LINKER пристигнем=arrive | T по-рано=earlier>soon , | L2 ако=if | V2 бяхме=PAST_PERFECT+we@unreal-past-with(ако_бяхме_избрали) избрали=choose | O2 друг=other маршрут=route .
      also: L2 V2 O2 , (V T) / T V , L2 V2 O2
    unreal-past.4:
      say: L2 ако=if | S2 хеликоптерът=helicopter+DEFINITE | V2 не=not беше=PAST_PERFECT@unreal-past-with(ако_не_беше_дошъл) дошъл=come , | S моряците=sailor+PLURAL+DEFINITE | V щяха=CONDITIONAL да=LINKER се=REFLEXIVE удавят=drown .
      also: L2 (S2 V2) , (S V) / S V , L2 (S2 V2)
      not: не беше дошъл > не беше дойде @verb-form-after(беше,PARTICIPLE) / нямаше дошъл @auxiliary-forms-tense(беше,PAST_PERFECT) / не бях дошъл @verb-agrees
    unreal-past.5:
      say: S [ тя=she ] | V щеше=CONDITIONAL@unreal-result-with(щеше_да) ли=QUESTION | Vb да=LINKER напусне=resign , | L2 ако=if | S2 работодателят=employer+DEFINITE | R2 ѝ=she+DATIVE | V2 беше=PAST_PERFECT плащал=pay | M2 повече=more ?
      also:
        - V S Vb , L2 S2 R2 V2 M2 / L2 S2 R2 V2 M2 , (S V) Vb
        - S V Vb , L2 R2 V2 M2 S2 / V Vb S , L2 S2 R2 V2 M2
    past-mistakes.1:
      say: V трябваше=must+PAST>should@should-have-with(трябваше_да) | Vb да=LINKER прочета=read:прочитам+i | O договора=contract+DEFINITE | M по-внимателно=carefully+more .
      also: V (Vb M) O / M V Vb O / O V Vb M
      not: трябваше да прочета > трябвах да прочета @word-never-changes(трябваше) / трябваше да прочетох @verb-form-after(да,PRESENT) / трябваше прочета @word-needed(да)
    past-mistakes.2:
      say: V трябваше=must+PAST>should@should-have-with(трябваше_да) | Vb да=LINKER се=REFLEXIVE консултирате=consult+you:Вие | O с=with лекар=doctor , | L2 преди=before да=LINKER | V2 вземете=take-medicine | O2 това=this лекарство=medication .
      also: L2 V2 O2 , V Vb O / V , L2 V2 O2 , Vb O
    past-mistakes.3:
      say: V не=not трябваше=must+PAST>should@should-have-with(не_трябваше_да) | Vb да=LINKER харчим=spend+we | O всичките=all+DEFINITE [ си=own:си>our ] спестявания=savings | M за=for>on мебели=furniture .
      also:
        - V Vb M O
        - не трябваше да си харчим всичките спестявания за мебели.
        - V O Vb M
      not: трябваше да харчим > трябвахме да харчим @word-never-changes(трябваше) / трябваше да харчихме / трябваше да харчили @verb-form-after(да,PRESENT)
    past-mistakes.4:
      say: S производителят=manufacturer+DEFINITE | V трябваше=must+PAST>should@should-have-with(трябваше_да) | Vb да=LINKER предупреди=warn | O клиентите=customer+PLURAL+DEFINITE | Ob за=about дефектните=faulty+DEFINITE кабели=cable+PLURAL .
      also: (S V) Vb (O Ob)
      not: да предупреди > да предупредил / да има предупредил @verb-form-after(да,PRESENT) / предупреди @word-needed(да)
    past-mistakes.5:
      say: V трябваше=must+PAST>should@should-have-with(трябваше_да) ли=QUESTION | Vb да=LINKER реагирам=respond+i | M по-спокойно=calmly+more | O на=to критиката=criticism+DEFINITE ѝ=her:ѝ ?
      also:
        - V (Vb O M / M Vb O)
        - по-спокойно ли трябваше да реагирам на критиката ѝ?
    story.1:
      say: S господин_Силва=mr-silva | V се=REFLEXIVE връща=return | P от=from дълго=long пътуване=trip | L2 и=and | V2 заварва=find:заварвам | O2 градината=garden+DEFINITE си=own:си>his | C2 пълна=full с=with плевели=weed+PLURAL .
      clauses: 2=main
    story.2:
      say: X съжалявам=sorry:съжалявам , | V не=not трябваше=must+PAST>should | Vb да=LINKER занемарявам=neglect+i | O градината=garden+DEFINITE Ви=your:Ви+POLITE .
    story.3:
      say: T после=then | V откриват=discover+they | O огромна=enormous тиква=pumpkin | P зад=behind живия_плет=hedge+DEFINITE .
    story.4:
      say: L2 ако=if | V2 бях=be+PAST+i | P2 тук=here , | V щях=CONDITIONAL+i да=LINKER махна=remove | O това=this растение=plant | M заедно=together с=with плевелите=weed+PLURAL+DEFINITE .
    story.5:
      say: S тиквата=pumpkin+DEFINITE | V печели=win | O награда=prize | L2 и=and | T2 сега=now | S2 Омар=omar | M2 гордо=proudly | V2 се=REFLEXIVE>self нарича=call-name | C2 градинар=gardener .
      clauses: 2=main
  questions:
    - Къде расте тиквата? | Зад живия плет. | До портата. | Под една пейка.
    - Защо е оцеляла тиквата? | Омар е занемарил градината. | Омар я е поливал всеки ден. | Господин Силва я е покрил.

getting-things-done:
  title: Кой ще свърши работата
  patterns:
    having-things-done:
      name: Възлагаме работа на друг
      shape:
        - V+ха ми O
        - поръчвам да V+т O
        - давам O за …
      notes: left-unsaid have-done-with(поръчвам_да) have-done-with(давам)
      forms:
        - ще боядисваме → ще ни боядисват
        - да преведа → да ми преведат
    making-and-letting:
      name: Караме някого или му позволяваме
      shape:
        - S кара O да V
        - S позволява на R да V
      notes: causative-with(карам) permission-with(позволявам) verb-linker(да)
      forms:
        - кара ме, кара го
        - позволява ми, позволява му
  sentences:
    having-things-done.1:
      say: V поправиха=repair+PAST+they | R ми=i+DATIVE@receiver-case(DATIVE) | O лаптопа=laptop+DEFINITE | P в=at [ един=one+INDEFINITE ] магазин=store близо_до=near пазара=market+DEFINITE .
      also:
        - P R V O / O R V P
        - поправиха лаптопа ми в един магазин близо до пазара.
        - в един магазин близо до пазара поправиха лаптопа ми.
      notes: left-unsaid
      not: поправиха ми > ми поправиха @clitic-second / поправиха ме / поправиха аз @receiver-case(DATIVE)
    having-things-done.2:
      say: T следващата=next+DEFINITE седмица=week | V ще=FUTURE ни=we+DATIVE@receiver-case(DATIVE) боядисват=paint+they | O тавана=ceiling+DEFINITE в=in кухнята=kitchen+DEFINITE .
      also:
        - V (O T) / O V T
        - следващата седмица ще боядисват тавана в кухнята ни.
        - следващата седмица ще боядисват тавана ни в кухнята.
        - следващата седмица ще боядисват тавана в кухнята.
        - ще боядисват тавана в кухнята ни следващата седмица.
        - ще боядисват тавана ни в кухнята следващата седмица.
      notes: left-unsaid
      not: ще ни боядисват > ни ще боядисват @word-before-word(ще,ни) / ще боядисват ни @pronoun-before-verb / ще нас боядисват @receiver-case(DATIVE)
    having-things-done.3:
      say: P къде=where | V мога=can+i | Vb да=LINKER дам=give@have-done-with(давам_за_превод) | O дипломата=diploma+DEFINITE [ си=own:си>my ] | M за=for превод=translate:превод+VERBAL_NOUN на=into:на английски=english ?
      also:
        - P V Vb M O
        - къде мога да си дам дипломата за превод на английски?
        - къде мога да си преведа дипломата на английски?
        - къде мога да преведа дипломата си на английски?
        - къде да дам дипломата си за превод на английски?
      not: за превод > за преведена / за преведа / преведе @have-done-with(давам_за_превод)
    having-things-done.4:
      say: V добре=well>should е=COPULA>should | Vb да=LINKER повикате=call:повиквам+you:Вие@have-done-with(повиквам_някого_да) | O някого=someone | V2 да=LINKER [ Ви=you:Вие+DATIVE ] почисти=clean-verb:почиствам | O2 комина=chimney+DEFINITE | T преди=before зимата=winter+DEFINITE .
      also:
        - V T Vb O V2 O2 / V Vb O T V2 O2
        - V Vb O V2 T O2
        - добре е да повикате някого да почисти комина Ви преди зимата.
        - добре е преди зимата да повикате някого да почисти комина Ви.
        - преди зимата е добре да повикате някого да почисти комина Ви.
        - преди зимата е добре да повикате някого да Ви почисти комина.
    having-things-done.5:
      say: S госпожа_Новак=ms-novak | V поръча=order+PAST@have-done-with(поръчвам_да) | V2 да=LINKER отпечатат=print+they | O2 нови=new брошури=brochure+PLURAL | M2 за=for конференцията=conference+DEFINITE .
      clauses: 2=O
      also:
        - M2 S V V2 O2 / S V M2 V2 O2
        - S V V2 M2 O2
      not: да отпечатат > отпечатат @word-needed(да) / да отпечатаха / да отпечатали @verb-form-after(да,PRESENT)
    making-and-letting.1:
      say: S клиентът=client+DEFINITE | O ни=we+ACCUSATIVE | V накара=make:накарвам+CAUSATIVE+PAST@causative-with(накара) | V2 да=LINKER променим=change | O2 дизайна=design+DEFINITE | T2 три=three пъти=time-occasion .
      clauses: 2=Ob
      also: S O V (T2 V2) O2 / (S T2) O V V2 O2
      not: да променим > променим @word-needed(да) / да променихме @verb-form-after(да,PRESENT) / да промени @verb-agrees
    making-and-letting.2:
      say: S хазяйката=landlady+DEFINITE | R ми=i+DATIVE | V позволява=let@permission-with(позволявам) | V2 да=LINKER държа=keep-store+i | O2 колелото=bicycle+DEFINITE [ си=own:си>my ] | P2 в=in мазето=cellar+DEFINITE .
      clauses: 2=O
      also:
        - S R V V2 P2 O2
        - хазяйката ми позволява да си държа колелото в мазето.
        - хазяйката ми позволява да си държа в мазето колелото.
      not: ми позволява да > ме позволява да @verb-takes-case(позволявам,DATIVE) / ми позволява @word-needed(да) / ми позволява че @verb-linker(да)
    making-and-letting.3:
      say: S тази=this мелодия=melody | T винаги=always | O ме=i+ACCUSATIVE | V кара=make:карам+CAUSATIVE@causative-with(кара) | V2 да=LINKER мисля=think+i | O2 за=about съпругата=wife+DEFINITE си=own:си>my .
      clauses: 2=Ob
      also:
        - (T S O V / S O V T) V2 O2
      not: ме кара > ми кара @verb-takes-case(карам,ACCUSATIVE) / ме прави @word-for-this-sense(карам,правя) / кара ме @pronoun-before-verb
    making-and-letting.4:
      say: X [ моля_те=please:моля_те ] , | V не=not позволявай=let+IMPERATIVE@permission-with(позволявам) | R на=to кучето=dog+DEFINITE [ си=own:си>your ] | V2 да=LINKER дъвче=chew | O2 килима=rug+DEFINITE .
      clauses: 2=O
      also:
        - V R V2 O2 , X / V , X , R V2 O2
        - моля те, не позволявай кучето да дъвче килима.
        - не позволявай кучето да дъвче килима, моля те.
    making-and-letting.5:
      say: T вчера=yesterday | S Сара=sara и=and Омар=omar | V позволиха=let+PAST@permission-with(позволявам) | R на=to дъщеря=daughter си=own:си>their | V2 да=LINKER украси=decorate | O2 тортата=cake+DEFINITE .
      clauses: 2=O
      also:
        - S (T V) R V2 O2 / S V R V2 O2 T
        - вчера Омар и Сара позволиха на дъщеря си да украси тортата.
        - Омар и Сара вчера позволиха на дъщеря си да украси тортата.
        - Омар и Сара позволиха на дъщеря си да украси тортата вчера.
    story.1:
      say: M за=for училищния=school:училищен+DEFINITE концерт=concert | S Омар=omar | V дава=give | O единствения=only-adj+DEFINITE си=own:си>his костюм=suit | Mb на=to химическо_чистене=clean-verb:химическо_чистене .
    story.2:
      say: L2 преди=before да=LINKER | V2 тръгне=leave , | S той=he | V позволява=let | R на=to дъщеря=daughter си=own:си>his | V3 да=LINKER яде=eat | O3 череши=cherry+PLURAL | P3 в=in скута=lap+DEFINITE му=his:му .
      clauses: 3=O
    story.3:
      say: P на=on сакото=jacket+DEFINITE му=his:му | V се=REFLEXIVE появява=appear | S@new-subject-last червено=red петно=stain | L2 и=and | S2 Сара=sara | O2 го=he+ACCUSATIVE | V2 кара=make:карам+CAUSATIVE | V3 да=LINKER стои=stand | M3 неподвижно=still-motionless .
      clauses: 2=main 3=O2b
    story.4:
      say: S тя=she | M спокойно=calmly | V забожда=pin-verb | O лале=tulip | P върху=over:върху петното=stain+DEFINITE .
    story.5:
      say: P на=at:на концерта=concert+DEFINITE | S колегите=colleague+PLURAL+DEFINITE му=his:му | V казват=say , | L2 че=that-clause | T2 никога=never | V2 не=not е=AUXILIARY+he изглеждал=look-seem+PARTICIPLE | C2 толкова=so-degree елегантен=elegant .
      clauses: 2=O
  questions:
    - От какво е петното? | От череши. | От доматена супа. | От червена боя.
    - Как Сара решава проблема? | Скрива петното. | Изпира сакото. | Взема костюм назаем.

cause-and-effect:
  title: Причина и следствие
  patterns:
    degree-and-result:
      name: Колко силно е въздействието
      shape: S V толкова C , че S V
      notes: degree-result-with(толкова_…_че) fixed-pair(толкова,че)
    growing-together:
      name: Две неща се променят заедно
      shape:
        - колкото повече V , толкова повече V
        - колкото по-+C е S , толкова по-+C е S
      notes: the-more-with(колкото,толкова) comparison-first
  sentences:
    degree-and-result.1:
      say: S супата=soup+DEFINITE | V беше=be+PAST | C толкова=so-degree@degree-result-with(толкова_…_че) солена=salty , | L2 че=that-clause | S2 никой=nobody | V2 не=not можа=can+PAST | V2b да=LINKER я=it:тя+ACCUSATIVE изяде=eat:изяждам .
      also:
        - (S V C / C V S) , L2 (S2 V2 V2b / V2 V2b S2)
        - толкова беше солена супата, че никой не можа да я изяде.
        - супата толкова беше солена, че никой не можа да я изяде.
      not: че > колкото / да / като @fixed-pair(толкова,че)
    degree-and-result.2:
      say: S мъглата=fog+DEFINITE | V беше=be+PAST | C толкова=so-degree@degree-result-with(толкова_…_че) гъста=dense , | L2 че=that-clause | V2 не=not виждахме=see+IMPERFECT+we | O2 моста=bridge+DEFINITE .
      also:
        - C V S , L2 V2 O2
        - толкова беше гъста мъглата, че не виждахме моста.
        - (S V C / C V S) , L2 O2 V2
      not: толкова > твърде / колкото / колко @fixed-pair(толкова,че)
    degree-and-result.3:
      say: S [ тя=she ] | V говореше=speak+IMPERFECT | M толкова=so-degree@degree-result-with(толкова_…_че) уверено=confidently , | L2 че=that-clause | S2 инвеститорите=investor+PLURAL+DEFINITE | V2 повярваха=believe:повярвам+PAST | O2 на=to всяка=every [ нейна=her ] дума=word .
      also: S M V , L2 S2 V2 O2 / M V S , L2 S2 V2 O2
    degree-and-result.4:
      say: S денят=day+DEFINITE | V беше=be+PAST | C толкова=so-degree>such@degree-result-with(толкова_…_че) изтощителен=exhausting , | L2 че=that-clause | V2 заспах=fall-asleep+PAST+i | T2 на=at:на вечеря=dinner .
      also:
        - (S V C / C V S) , L2 (V2 T2)
        - толкова беше изтощителен денят, че заспах на вечеря.
    degree-and-result.5:
      say: V имаше=exist+IMPERFECT | O толкова=so-degree@degree-result-with(толкова_…_че) [ много=many ] кандидати=candidate+PLURAL , | L2 че=that-clause | S2 интервютата=job-interview+PLURAL+DEFINITE | V2 продължиха=last-verb+PAST | T2@duration-after-verb цяла=whole>all седмица=week .
      also: (V O) , L2 (S2 V2 T2 / T2 V2 S2)
      not: че > за да / отколкото / за @fixed-pair(толкова,че)
    growing-together.1:
      say: M2@comparison-first колкото=as:колкото@the-more-with(колкото,толкова) повече=more | V2 се=REFLEXIVE упражнявам=practice-verb+i , | M@comparison-first толкова=so-degree по-уверено=confidently+more | V@verb-after-focus говоря=speak+i .
      also:
        - колкото повече се упражнявам, говоря толкова по-уверено.
        - (V M) , M2 V2
        - колкото повече се упражнявам, толкова говоря по-уверено.
        - колкото се упражнявам повече, толкова по-уверено говоря.
        - колкото се упражнявам повече, толкова говоря по-уверено.
      not: колкото повече > колко повече @word-for-this-sense(колкото,колко) / колкото много @form-needed(COMPARATIVE) / повече @word-needed(колкото)
    growing-together.2:
      say: C2@comparison-first колкото=as:колкото@the-more-with(колкото,толкова) по-голям=big+COMPARATIVE | V2 е=be | S2 заемът=loan+DEFINITE , | C@comparison-first толкова=so-degree по-високи=high+COMPARATIVE | V@verb-after-focus са=be | S месечните=monthly+DEFINITE вноски=payment:вноска+PLURAL .
      also:
        - колкото е по-голям заемът, толкова са по-високи месечните вноски.
        - колкото е по-голям заемът, толкова по-високи са месечните вноски.
        - колкото заемът е по-голям, толкова месечните вноски са по-високи.
        - колкото заемът е по-голям, толкова по-високи са месечните вноски.
        - колкото по-голям е заемът, толкова месечните вноски са по-високи.
        - S V C , C2 V2 S2
        - колкото по-голям е заемът, толкова са по-високи месечните вноски.
        - колкото е по-голям заемът, толкова месечните вноски са по-високи.
      not: толкова по-високи > толкова най-високи @form-needed(COMPARATIVE) / колкото по-високи / такива по-високи @fixed-pair(колкото,толкова)
    growing-together.3:
      say: M2@comparison-first колкото=as:колкото@the-more-with(колкото,толкова) повече=more | V2 търкате=rub+you:Вие | O2 очите=eye+PLURAL+DEFINITE [ си=own:си>your ] , | M@comparison-first толкова=so-degree повече=more | V@verb-after-focus ще=FUTURE [ Ви=you:Вие+ACCUSATIVE ] сърбят=itch+they .
      also: колкото повече си търкате очите, толкова повече ще Ви сърбят.
    growing-together.4:
      say: O2@comparison-first колкото=as:колкото@the-more-with(колкото,толкова) по-малко=less пластмаса=plastic | V2 използваме=use+we , | M@comparison-first толкова=so-degree по-малко=less | V@verb-after-focus вредим=harm-verb+we | O на=to околната_среда=environment+DEFINITE .
      also:
        - колкото по-малко използваме пластмаса, толкова по-малко вредим на околната среда.
        - V M O , O2 V2
        - колкото използваме по-малко пластмаса, толкова по-малко вредим на околната среда.
      not: толкова > отколкото / колко / такова @fixed-pair(колкото,толкова)
    growing-together.5:
      say: T2@comparison-first колкото=as:колкото@the-more-with(колкото,толкова) по-дълго=long-time+COMPARATIVE | V2 продължаваше=last-verb+IMPERFECT | S2 сушата=drought+DEFINITE , | C@comparison-first толкова=so-degree по-скъпа=expensive+more | V@verb-after-focus ставаше=become+IMPERFECT | S пшеницата=wheat+DEFINITE .
      also:
        - колкото по-дълго продължаваше сушата, толкова пшеницата ставаше по-скъпа.
        - колкото сушата продължаваше по-дълго, толкова пшеницата ставаше по-скъпа.
        - S V C , T2 V2 S2
        - колкото сушата продължаваше по-дълго, толкова по-скъпа ставаше пшеницата.
    story.1:
      say: S котката=cat+DEFINITE на=of господин_Силва=mr-silva | V се=REFLEXIVE качва=climb | M толкова=so-degree високо=high-adv | P на=on един=one+INDEFINITE бор=pine-tree , | L2 че=that-clause | S2 никой=nobody | V2 не=not може=can | V2b да=LINKER я=it:тя+ACCUSATIVE стигне=reach .
    story.2:
      say: M2@comparison-first колкото=as:колкото по-силно=loudly+COMPARATIVE | V2 викат=shout | S2 съседите=neighbor+PLURAL+DEFINITE , | M@comparison-first толкова=so-degree по-далеч=far+COMPARATIVE | V@verb-after-focus пълзи=crawl | S тя=it:тя | P по=along клона=branch+DEFINITE .
    story.3:
      say: S Лео=leo | V се=REFLEXIVE качва=climb | P на=on дървото=tree+DEFINITE , | L2 но=but | M2@manner-before-verb толкова=so-degree | V2 се=REFLEXIVE изплашва=scared:изплашвам_се+become , | L3 че=that-clause | V3 не=not може=can+he да=LINKER помръдне=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S котката=cat+DEFINITE | V се=REFLEXIVE прозява=yawn , | V2 прекрачва=step-verb:прекрачвам+over | O2 го=he+ACCUSATIVE | L3 и=and | V3 слиза=descend | M3 за=for вечеря=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S господин_Силва=mr-silva | V донася=bring | O стълба=ladder | L2 и=and | V2 обещава=promise | V2b да=LINKER не=not казва=tell | R2 на=to никакви=none>any журналисти=journalist+PLURAL .
      clauses: 2=main
  questions:
    - Защо Лео не може да помръдне? | Изплашил се е. | Наранил се е. | Палтото му се е закачило.
    - На кого му трябва стълбата накрая? | На Лео. | На котката. | На едно съседско дете.

in-what-order:
  title: В какъв ред
  patterns:
    earlier-past:
      name: Какво беше станало преди това
      shape: когато S V , S вече беше V+л
      notes: earlier-past-with(беше_затворило) auxiliary-forms-tense(бях,PAST_PERFECT) verb-agrees-gender
      forms: разбера → бях разбрал, беше разбрала, бяхме разбрали
    time-limits:
      name: Кога започва или свършва нещо
      shape:
        - щом S V , S V
        - S V , докато S не V
      notes: as-soon-as-with(щом) until-with(докато) empty-negative(докато)
  sentences:
    earlier-past.1:
      say: L2 когато=when-link | V2 стигнах=reach+PAST+i | P2 [ до=to:до ] посолството=embassy+DEFINITE , | S [ то=it ] | T вече=already | V беше=PAST_PERFECT@earlier-past-with(беше_затворило) затворило=close .
      also:
        - L2 V2 P2 , S V T / S (T V) , L2 V2 P2
        - когато стигнах до посолството, то беше вече затворило.
        - когато стигнах, посолството вече беше затворило.
        - посолството вече беше затворило, когато стигнах.
      not: беше затворило > беше затворил @verb-agrees-gender / имаше затворило @auxiliary-forms-tense(беше,PAST_PERFECT) / беше затвори @verb-form-after(беше,PARTICIPLE)
    earlier-past.2:
      say: S Мия=mia | V осъзна=realize+PAST , | L2 че=that-clause | V2 беше=PAST_PERFECT+she@earlier-past-with(беше_разбрала) разбрала=understand>misunderstand | M2 погрешно=by-mistake:погрешно>misunderstand | O2 въпроса=question+DEFINITE на=of клиента=client+DEFINITE .
      clauses: 2=O
      also:
        - S V , L2 (M2 V2 O2 / V2 O2 M2)
        - Мия осъзна, че беше погрешно разбрала въпроса на клиента.
    earlier-past.3:
      say: L2 когато=when-link | S2 водопроводчикът=plumber+DEFINITE | V2 пристигна=arrive+PAST , | S [ ние=we ] | T вече=already | V бяхме=PAST_PERFECT@earlier-past-with(бяхме_оправили) оправили=fix | O теча=leak-noun+DEFINITE .
      also:
        - L2 (S2 V2) , S (T V) O / S T V O , L2 (S2 V2)
        - когато водопроводчикът пристигна, ние бяхме вече оправили теча.
        - L2 (S2 V2) , S V O T
        - когато пристигна водопроводчикът, ние бяхме вече оправили теча.
        - ние бяхме вече оправили теча, когато водопроводчикът пристигна.
        - ние бяхме вече оправили теча, когато пристигна водопроводчикът.
      not: бяхме оправили > бяхме оправил @verb-agrees / имахме оправили @auxiliary-forms-tense(бяхме,PAST_PERFECT) / бяхме оправим @verb-form-after(бяхме,PARTICIPLE)
    earlier-past.4:
      say: V беше=PAST_PERFECT+you@earlier-past-with(беше_използвала) ли=QUESTION | Vb използвала=use | T [ някога=ever ] | O микроскоп=microscope , | L2 преди=before да=LINKER | V2 започнеш=start+you | V2b да=LINKER учиш=study | O2 биология=biology ?
      also:
        - V (T Vb O / Vb O T) , L2 V2 V2b O2 / L2 V2 V2b O2 , V (T Vb) O
        - използвала ли беше някога микроскоп, преди да започнеш да учиш биология?
        - преди да започнеш да учиш биология, използвала ли беше някога микроскоп?
        - T V Vb O , L2 V2 V2b O2 / L2 V2 V2b O2 , (T V Vb O / V Vb O T)
        - някога използвала ли беше микроскоп, преди да започнеш да учиш биология?
        - използвала ли беше микроскоп някога, преди да започнеш да учиш биология?
    earlier-past.5:
      say: S пътниците=passenger+PLURAL+DEFINITE | V бяха=be+PAST | C бесни=furious , | L2 защото=because | S2 вещите=belongings+DEFINITE им=their:им | V2 бяха=PAST_PERFECT@earlier-past-with(бяха_изчезнали) изчезнали=vanish .
      also:
        - S V C , L2 V2 S2 / L2 S2 V2 , S V C
        - пътниците бяха бесни, защото им бяха изчезнали вещите.
      not: изчезнали > изчезнал / изчезнала @verb-agrees / изчезнат @verb-form-after(бяха,PARTICIPLE)
    time-limits.1:
      say: V ще=FUTURE ти=you+DATIVE се=REFLEXIVE обадя=call+i , | L2 щом=as-soon-as@as-soon-as-with(щом) | V2 свърши=end-verb@present-for-future | S2 семинарът=seminar+DEFINITE .
      also: V , L2 S2 V2 / L2 (S2 V2) , V
      not: щом свърши > щом да свърши @word-not-needed(да) / щом че свърши @word-not-needed(че) / скоро свърши @as-soon-as-with(щом)
    time-limits.2:
      say: V бъркай=stir+IMPERATIVE | O сместа=mixture+DEFINITE | M леко=gently , | L2 докато=until@until-with(докато) | V2 [ не=not@empty-negative(докато) ] стане=become | C2 гладка=smooth .
      also: (V M) O , L2 V2 C2 / L2 V2 C2 , V (O M) / (V M) , L2 O V2 C2
      not: докато > до @word-for-this-sense(докато,до) / докога @word-for-this-sense(докато,докога) / докато да @word-not-needed(да)
    time-limits.3:
      say: L2 [ веднага=immediately ] щом=as-soon-as@as-soon-as-with(щом) | S2 диригентката=conductor:диригентка+DEFINITE | V2 се=REFLEXIVE появи=appear+PAST , | S публиката=audience+DEFINITE | V започна=begin+PAST | Vb да=LINKER ръкопляска=clap .
      also:
        - L2 V2 S2 , S V Vb / S V Vb , L2 (S2 V2)
        - щом диригентката се появи, публиката веднага започна да ръкопляска.
        - щом се появи диригентката, публиката веднага започна да ръкопляска.
        - публиката веднага започна да ръкопляска, щом диригентката се появи.
        - публиката веднага започна да ръкопляска, щом се появи диригентката.
    time-limits.4:
      say: V не=not можем=can+we да=LINKER започнем=start | O проекта=project+DEFINITE , | L2 докато=until@until-with(докато) | V2 не=not@empty-negative(докато) получим=receive+we | O2 плащането=payment+DEFINITE .
      also: L2 V2 O2 , V O
      not: докато не > до не @word-for-this-sense(докато,до) / докато няма @empty-negative(докато) / докато не ще @present-for-future
    time-limits.5:
      say: S пешеходците=pedestrian+PLURAL+DEFINITE | V чакаха=wait+PAST | M търпеливо=patiently , | L2 докато=until@until-with(докато) | S2 светофарът=traffic-light+DEFINITE | V2 [ не=not ] светна=light:светвам+PAST>become | C2 зелено=green .
      also:
        - S (V M) , L2 S2 V2 C2 / L2 S2 V2 C2 , S (V M)
        - S (V M) , L2 V2 C2 S2
    story.1:
      say: S Нина=nina | V работи=work+PAST | O по=on:по дипломната=thesis+DEFINITE си=own:си>her работа=work-noun>thesis , | L2 докато=until | T2 на=at:на разсъмване=dawn | S2 лаптопът=laptop+DEFINITE ѝ=her:ѝ | M2 изведнъж=suddenly | V2 не=not се=REFLEXIVE развали=break-down+PAST .
    story.2:
      say: T никога=never | V не=not беше=PAST_PERFECT+she правила=make | O резервно_копие=backup , | L2 затова=so | V2 се=REFLEXIVE обади=call+PAST | R2 на=to Том=tom | M2 през=through сълзи=tear+PLURAL .
      clauses: 2=main
    story.3:
      say: L2 щом=as-soon-as | V2 чу=hear+PAST | O2 новината=news+DEFINITE , | S той=he | R ѝ=she+DATIVE | V донесе=bring+PAST | O отпечатан=print+PASSIVE екземпляр=copy .
    story.4:
      say: S тя=she | V беше=PAST_PERFECT забравила=forget , | L2 че=that-clause | T2 в=on:в неделя=sunday | R2 му=he+DATIVE | V2 беше=PAST_PERFECT изпратила=send | O2 чернова=draft .
      clauses: 2=O
    story.5:
      say: O@emphasis-first нищо=nothing | V не=not разбрах=understand+PAST+i , | L2 но=but | M2 гордо=proudly | O2 я=it:тя+ACCUSATIVE | V2 показвам=show+i | R2 на=to всеки=every клиент=customer !
      clauses: 2=main
  questions:
    - Какво беше забравила Нина? | Че Том има чернова. | Паролата си. | Датата на изпита си.
    - Какво прави Том с дипломната работа? | Показва я на клиентите. | Поправя грешките в нея. | Пише рецепти върху нея.

making-a-case:
  title: Доводи
  patterns:
    adding-a-point:
      name: Добавяме по-силен довод
      shape:
        - S е не само C , но и C
        - S не само V , но и V
      notes: not-only-with(не_само,но_и) parallel-halves
    one-or-none:
      name: Едно от двете или нито едно
      shape:
        - или … , или …
        - не V нито … , нито …
      notes: either-or-with(или) neither-nor-with(нито) negative-concord(нито)
  sentences:
    adding-a-point.1:
      say: S този=this апартамент=apartment | V е=be | C не=not само=only@not-only-with(не_само,но_и) уютен=cozy , | Cb но=but и=also:и достъпен=affordable .
      also:
        - този апартамент не само е уютен, но и достъпен.
        - този апартамент не е само уютен, но и достъпен.
        - този апартамент е не само достъпен, но и уютен.
      not: но и > но или / или и / нито и @fixed-pair(не_само,но_и)
    adding-a-point.2:
      say: S слънчевата=solar+DEFINITE енергия=energy | V е=be | C не=not само=only@not-only-with(не_само,но_и) по-чиста=clean+COMPARATIVE , | Cb но=but и=also:и по-евтина=cheap+COMPARATIVE | M от=than въглищата=coal+DEFINITE .
      also:
        - S V C M , Cb
        - слънчевата енергия не само е по-чиста, но и по-евтина от въглищата.
        - слънчевата енергия не е само по-чиста, но и по-евтина от въглищата.
        - слънчевата енергия е не само по-евтина, но и по-чиста от въглищата.
    adding-a-point.3:
      say: S [ Вие=you:Вие+POLITE ] | X@particle-before-focus(не_само) не=not само=only@not-only-with(не_само,но_и) | V установихте=identify+PAST | O проблема=problem+DEFINITE , | L2 но=but и=also:и | V2 намерихте=find+PAST | O2 решение=solution .
      clauses: 2=main
      also: Вие не само установихте проблема, но намерихте и решение.
      not: не само > не сам / няма само / нито само @fixed-pair(не_само,но_и)
    adding-a-point.4:
      say: S ваксините=vaccine+PLURAL+DEFINITE | V защитават=protect | O не=not само=only@not-only-with(не_само,но_и) децата=child+PLURAL+DEFINITE ни=our:ни , | Ob но=but и=also:и цялата=whole+DEFINITE общност=community .
      also:
        - ваксините не само защитават децата ни, но и цялата общност.
        - ваксините не защитават само децата ни, но и цялата общност.
      not: но и > и но / но нито / или и @fixed-pair(не_само,но_и)
    adding-a-point.5:
      say: S тя=she | V е=be | C не=not само=only@not-only-with(не_само,но_и) моя=my колежка=colleague:колежка , | Cb но=but и=also:и най-близката=close-adj+SUPERLATIVE ми=my:ми приятелка=friend:приятелка .
      also:
        - тя не само е моя колежка, но и най-близката ми приятелка.
        - тя не е само моя колежка, но и най-близката ми приятелка.
        - тя ми е не само колежка, но и най-близката моя приятелка.
        - тя ми е не само колежка, но и най-близката приятелка.
        - тя е не само колежка, но и най-близката ми приятелка.
        - не само е моя колежка, но и най-близката ми приятелка.
        - не е само моя колежка, но и най-близката ми приятелка.
    one-or-none.1:
      say: V можем=can+we | L@linker-before-verb или=either@either-or-with(или) | Vb да=LINKER отложим=postpone | O конференцията=conference+DEFINITE , | L2 или=or | V2 да=LINKER я=it:тя+ACCUSATIVE проведем=hold-event | M2 онлайн=online .
      clauses: 2=main
      also:
        - L V Vb O , L2 V2 M2
        - можем или да проведем конференцията онлайн, или да я отложим.
        - V Vb O L2 V2 M2 ~L
        - можем да проведем конференцията онлайн или да я отложим.
    one-or-none.2:
      say: V нямам=have:нямам+not+i@negative-concord(нито) | O нито=neither@neither-nor-with(нито) време=time , | Ob нито=nor сили=strength+PLURAL>energy | M за=for кавги=argument-quarrel+PLURAL .
      also:
        - M V O , Ob / V Ob , O M
        - V O M , Ob / M V Ob , O
        - нямам време, нито сили за кавги.
        - нямам време или сили за кавги.
      not: нямам нито > нямам нищо / нямам или @fixed-pair(нито,нито) / не нямам нито @negative-in-verb
    one-or-none.3:
      say: V можете=can+you:Вие да=LINKER подадете=submit | O заявлението=application+DEFINITE [ си=own:си>your ] | M или=either@either-or-with(или) онлайн=online , | Mb или=or лично=in-person .
      also:
        - (V O) (M , Mb / Mb , M)
        - можете да подадете заявлението си онлайн или лично.
        - можете да подадете заявлението си лично или онлайн.
        - можете да си подадете заявлението или онлайн, или лично.
        - можете да си подадете заявлението онлайн или лично.
        - можете да си подадете заявлението или лично, или онлайн.
        - можете да си подадете заявлението лично или онлайн.
      not: или онлайн > нито онлайн / дали онлайн / ли онлайн @fixed-pair(или,или)
    one-or-none.4:
      say: S нито=neither@neither-nor-with(нито) продавачът=seller+DEFINITE , | Sb нито=nor производителят=manufacturer+DEFINITE | V [ не=not ] отговориха=answer+PAST | O на=to оплакването=complaint+DEFINITE ми=my:ми .
      also:
        - Sb , S V O / O S , Sb V
        - нито продавачът, нито производителят не ми отговориха на оплакването.
      not: нито производителят > или производителят / нищо производителят / но производителят @fixed-pair(нито,нито)
    one-or-none.5:
      say: L@linker-first или=either@either-or-with(или) | S този=this термометър=thermometer | V е=be | C повреден=faulty:повреден , | L2 или=or | V2 имаш=have+you | O2 висока=high температура=fever .
      clauses: 2=main
      also:
        - L2 V2 O2 , L S V C / S L V C , L2 V2 O2
        - S V C L2 V2 O2 ~L
    story.1:
      say: S новият=new+DEFINITE десерт=dessert на=of Том=tom | V съдържа=contain | O не=not само=only праскови=peach+PLURAL , | Ob но=but и=also:и маслини=olive+PLURAL .
    story.2:
      say: S нито=neither Мия=mia , | Sb нито=nor Лео=leo | V могат=can да=LINKER изядат=eat:изяждам | O повече=more от=than една=one лъжица=spoonful .
    story.3:
      say: X честно_казано=frankly , | V трябва=must | L@linker-before-verb или=either | Vb да=LINKER промениш=change+you | O рецептата=recipe+DEFINITE , | L2 или=or | V2 да=LINKER си=REFLEXIVE намериш=find | O2 по-смели=brave+COMPARATIVE приятели=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: M малко=slightly обиден=offended , | S Том=tom | V добавя=add | O оцет=vinegar | L2 и=and | V2 поднася=serve | O2 десерта=dessert+DEFINITE | C2 като=as салата=salad .
      clauses: 2=main
    story.5:
      say: S приятелите=friend+PLURAL+DEFINITE му=his:му | V изяждат=eat:изяждам | O всичко=everything | L2 и=and | O2 го=he+ACCUSATIVE | V2 наричат=call-name | C2 гений=genius .
      clauses: 2=main
  questions:
    - Какво добавя Том към ястието? | Оцет. | Мед. | Сметана.
    - Какво мислят Мия и Лео за салатата? | Много им харесва. | Твърде кисела е. | Твърде сладка е.

adding-detail:
  title: Подробности
  patterns:
    owner-or-place:
      name: Описание чрез притежание или място
      shape:
        - O , чийто S V
        - O , където S V
      notes: whose-with(чийто) possessive-agrees where-clause-with(където)
      forms: чийто роман, чиято дъщеря, чието дете, чиито полети
    extra-information:
      name: Добавяме сведение мимоходом
      shape: S , който V … , V O
      notes: extra-information relative-after-noun relative-word-form
  sentences:
    owner-or-place.1:
      say: V имам=have+i | O колежка=colleague:колежка , | S2 чиято=whose-link@whose-with(чиято) дъщеря=daughter | V2 свири=play-music | O2 на=on виолончело=cello .
      clauses: 2=in-O
      not: чиято > чийто @possessive-agrees / чия @word-for-this-sense(чиято,чия) / който @whose-with(чиято)
    owner-or-place.2:
      say: S това=this:това | V е=be | C вилата=cottage+DEFINITE , | P2 където=where-link@where-clause-with(където) | V2 прекарахме=spend-time+PAST+we | O2 първото=first+DEFINITE [ си=own:си>our ] лято=summer | M2 заедно=together .
      clauses: 2=in-C
      also:
        - S V C , P2 (M2 V2) O2
        - това е вилата, където си прекарахме първото лято заедно.
      not: където > къде @word-for-this-sense(където,къде) / която @where-clause-with(където) / където че @word-not-needed(че)
    owner-or-place.3:
      say: S пътниците=passenger+PLURAL+DEFINITE , | S2 чиито=whose-link@whose-with(чиито) полети=flight+PLURAL | V2 бяха=AUXILIARY+PAST отменени=cancel+PASSIVE , | V ще=FUTURE получат=receive | O обезщетение=compensation .
      clauses: 2=in-S
      also: O V S , S2 V2
      not: чиито > чийто @possessive-agrees / които / техните @whose-with(чиито)
    owner-or-place.4:
      say: V знаете=know+you:Вие ли=QUESTION | O място=place , | P2 където=where-link@where-clause-with(където) | V2 мога=can+i да=LINKER наема=rent-verb | O2 скутер=scooter ?
      clauses: 2=in-O
      also: знаете ли място, където да наема скутер?
    owner-or-place.5:
      say: S Лео=leo | V интервюира=interview-verb+PAST | O автор=author , | S2 чийто=whose-link@whose-with(чийто) първи=first роман=novel | V2 стана=become+PAST | C2 бестселър=bestseller .
      clauses: 2=in-O
      not: чийто > чиито / чието @possessive-agrees / чий @word-for-this-sense(чийто,чий)
    extra-information.1:
      say: S съседът=neighbor+DEFINITE ми=my:ми , | S2 който=RELATIVE@extra-information | V2 е=be | C2 пенсиониран=retired инженер=engineer , | V поправи=repair+PAST | O телескопа=telescope+DEFINITE ми=my:ми .
      clauses: 2=in-S
      also:
        - O V S , S2 V2 C2
        - съседът ми, който е пенсиониран инженер, ми поправи телескопа.
        - S , C2 , V O ~S2 ~V2
        - съседът ми, пенсиониран инженер, ми поправи телескопа.
      not: който > когото / което @relative-word-form / кой @word-for-this-sense(който,кой)
    extra-information.2:
      say: S старата=old+DEFINITE мелница=mill , | S2 която=RELATIVE@extra-information | T2 десетилетия=decade+PLURAL [ наред=for-duration:наред ] | V2 беше=be+PAST | C2 празна=empty , | T сега=now | V е=be | C музей=museum .
      clauses: 2=in-S
      also:
        - S , S2 (T2 V2-C2) , (T V C / V C T / V T C) / T S , S2 (T2 V2-C2) , V C
        - S , S2 V2 T2 C2 , (T V C / V C T)
      not: която > който / което @word-agrees-with(която,мелница) / коя @word-for-this-sense(която,коя)
    extra-information.3:
      say: S госпожа_Новак=ms-novak , | S2 която=RELATIVE@extra-information | T2 рядко=seldom | V2 хвали=praise | O2 някого=anyone , | V нарече=call-name+PAST | O скицата=sketch+DEFINITE ми=my:ми | C шедьовър=masterpiece .
      clauses: 2=in-S
      also: S , S2 (T2 V2-O2) , V (O C)
    extra-information.4:
      say: S този=this плат=fabric , | O2 който=RELATIVE@extra-information | V2 купих=buy+PAST+i | P2 от=from>in Индия=india , | V е=AUXILIARY боядисан=dye+PASSIVE | M на=by:на ръка=hand .
      clauses: 2=in-S
      also: S , O2 V2 P2 , M V
      not: който > когото @animate-or-thing(когото,който) / която @word-agrees-with(който,плат) / какво @relative-with(който)
    extra-information.5:
      say: S Лео=leo | T често=often | V се=REFLEXIVE връща=return | P в=to:в Кайро=cairo , | P2 където=where-link@extra-information | T2 някога=once-formerly | V2 е=AUXILIARY+he учил=study+PARTICIPLE | O2 журналистика=journalism .
      clauses: 2=in-P
      also: (S T V / S V T / T S V) P , P2 (T2 V2 O2 / V2 T2 O2 / V2 O2 T2)
    story.1:
      say: P на=at:на пазара=market+DEFINITE | S Мия=mia , | S2 която=RELATIVE | V2 обожава=adore | O2 стари=old книги=book+PLURAL , | V намира=find | O снимка=photo | Pb в=in една=one от=of:от тях=they .
      clauses: 2=in-S
    story.2:
      say: P на=on нея=it:тя | V се=REFLEXIVE вижда=see>show | S млада=young жена=woman | Pb на=on верандата=porch+DEFINITE на=of къщата=house+DEFINITE , | P2 където=where-link | V2 живее=live | S2 господин_Силва=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Мия=mia | V занася=take-somewhere>bring | O снимката=photo+DEFINITE | R на=to господин_Силва=mr-silva , | S2 който=RELATIVE | O2 я=it:тя+ACCUSATIVE | V2 съзерцава=gaze | M2 мълчаливо=silently>silence .
      clauses: 2=in-R
    story.4:
      say: S това=this:това | V е=be | C съпругата=wife+DEFINITE ми=my:ми , | O2 чиято=whose-link любима=favorite книга=book | V2 дадох_назаем=lend+PAST+i | R2 на=to някого=someone | T2 преди=ago четирийсет=forty години=year+PLURAL .
      clauses: 2=in-C
    story.5:
      say: T на=on следващата=next+DEFINITE сутрин=morning | S той=he | V намира=find | P на=on верандата=porch+DEFINITE си=own:си>his | O същата=same>that книга=book | M с=with бележка=note от=from Мия=mia .
  questions:
    - Какво е станало с книгата? | Господин Силва я е дал назаем. | Съпругата му я е продала. | Взел я е крадец.
    - Какво намира господин Силва на следващата сутрин? | Любимата книга на съпругата си. | Още една снимка. | Старо писмо.

decisions:
  title: Решения
  patterns:
    action-left-out:
      name: Заменяме или пропускаме действие
      shape:
        - вместо да V , S V
        - S V , без да V
      notes: instead-with(вместо_да) without-doing-with(без_да) verb-form-after(да,PRESENT)
    preferring-an-action:
      name: Предпочитаме едно действие пред друго
      shape: S предпочитам да V , отколкото да V
      notes: preference-with(предпочитам) than-with(отколкото) verb-linker(да)
  sentences:
    action-left-out.1:
      say: L2 вместо=instead-of@instead-with(вместо_да) да=LINKER | V2 купувам=buy+i | O2 нов=new лаптоп=laptop , | V поправих=repair+PAST+i | O стария=old+DEFINITE .
      also:
        - V O , L2 V2 O2
        - поправих стария лаптоп, вместо да купувам нов.
        - вместо да купувам нов, поправих стария лаптоп.
      not: да купувам > купувам @word-needed(да) / да купих / да купувайки @verb-form-after(вместо_да,PRESENT)
    action-left-out.2:
      say: S [ той=he ] | V подписа=sign+PAST | O договора_за_наем=lease+DEFINITE , | L2 без=without@without-doing-with(без_да) да=LINKER | V2 се=REFLEXIVE консултира=consult | O2 с=with адвокат=lawyer .
      also:
        - L2 V2 O2 , S V O
        - S , L2 V2 O2 , V O
      not: без да > без @word-needed(да) / без че / без като @fixed-pair(без,да)
    action-left-out.3:
      say: V трябва=must>should | Vb да=LINKER [ си=RECIPROCAL ] сътрудничим=cooperate+we , | L2 вместо=instead-of@instead-with(вместо_да) | V2 да=LINKER се=RECIPROCAL обвиняваме=blame | O2 [ един_друг=each-other ] .
      also:
        - L2 (V2 O2) , V Vb / V Vb , L2 O2 V2
        - V , L2 V2 O2 , Vb
    action-left-out.4:
      say: V можеш=can+you ли=QUESTION | Vb да=LINKER разбереш=understand | O този=this филм=movie , | L2 без=without@without-doing-with(без_да) да=LINKER | V2 четеш=read | O2 субтитрите=subtitle+DEFINITE ?
      also: L2 V2 O2 , V Vb O / V , L2 V2 O2 , Vb O
      not: без да четеш > без четеш @word-needed(да) / без четейки / без да чел @verb-form-after(без_да,PRESENT)
    action-left-out.5:
      say: L2 вместо=instead-of@instead-with(вместо_да) да=LINKER | V2 продадат=sell | O2 пианото=piano+DEFINITE [ си=own:си>their ] , | S те=they | O го=it+ACCUSATIVE | V дариха=donate+PAST | R на=to [ едно=one+INDEFINITE ] училище=school .
      also:
        - L2 V2 O2 , (O V) R ~S
        - S V O2 R , L2 O V2
        - V O2 R , L2 O V2 ~S
        - вместо да си продадат пианото, те го дариха на едно училище.
        - L2 O V2 , S V O2 R / S , L2 V2 O2 , O V R
        - L2 O V2 , V O2 R ~S
        - вместо да си продадат пианото, го дариха на едно училище.
        - вместо да си продадат пианото, дариха го на едно училище.
    preferring-an-action.1:
      say: V предпочитам=prefer+i@preference-with(предпочитам) | Vb да=LINKER вървя=walk [ пеша=walk:пеша ] , | L2 отколкото=than:отколкото | V2 да=LINKER се=REFLEXIVE возя=take-transport | P2 в=in претъпкан=crowded автобус=bus .
      also: L2 V2 P2 , V Vb
      not: отколкото > от @word-for-this-sense(отколкото,от) / колко / че @than-with(отколкото)
    preferring-an-action.2:
      say: "O какво=what | V предпочиташ=prefer+you@preference-with(предпочитам) : | V2 да=LINKER нарежеш=chop | O2 лука=onion+DEFINITE | L3 или=or | V3 да=LINKER обелиш=peel:обелвам | O3 картофите=potato+PLURAL+DEFINITE ?"
      clauses: 2=Ob 3=beside-2
      also:
        - "O V : V3 O3 L3 V2 O2"
        - V (V2 O2 L3 V3 O3 / V3 O3 L3 V2 O2) ~O
    preferring-an-action.3:
      say: S много=many служители=employee+PLURAL | V предпочитат=prefer@preference-with(предпочитам) | Vb да=LINKER работят=work | P вкъщи=at+home:вкъщи , | L2 отколкото=than:отколкото | V2 да=LINKER пътуват_до_работа=commute | T2 всеки=every ден=day .
      also: S V (Vb P) , L2 (T2 V2)
      not: да работят > работят @word-needed(да) / да работейки @verb-form-after(да,PRESENT) / че работят @verb-linker(да)
    preferring-an-action.4:
      say: V предпочитаме=prefer+we@preference-with(предпочитам) | Vb да=LINKER загубим=lose | O пари=money , | L2 отколкото=than:отколкото | V2 да=LINKER мамим=deceive | O2 клиентите=client+PLURAL+DEFINITE [ си=own:си>our ] .
      also:
        - предпочитаме да загубим пари, отколкото да си мамим клиентите.
        - L2 V2 O2 , V Vb O
      not: отколкото да > отколкото @word-needed(да) / от да @word-for-this-sense(отколкото,от) / толкова да @than-with(отколкото)
    preferring-an-action.5:
      say: S Сара=sara | V предпочита=prefer@preference-with(предпочитам) | Vb да=LINKER решава=solve | O проблемите=problem+PLURAL+DEFINITE , | L2 отколкото=than:отколкото | V2 да=LINKER се=REFLEXIVE оплаква=complain | O2 [ от=from>about тях=they ] .
    story.1:
      say: S престижна=prestigious болница=hospital в=in Канада=canada | V предлага=offer | R на=to Сара=sara | O добре_платена=well-paid работа=job като=as директор=director .
    story.2:
      say: L2 вместо=instead-of да=LINKER | V2 празнува=celebrate , | S тя=she | V мете=sweep | O терасата=terrace+DEFINITE , | L3 без=without да=LINKER | V3 каже=say | O3 и=even:и дума=word .
    story.3:
      say: X честно_казано=frankly , | V предпочитам=prefer+i | Vb да=LINKER лекувам=treat-medically | O пациенти=patient+PLURAL , | L2 отколкото=than:отколкото | T2 цял=whole>all ден=day | V2 да=LINKER седя=sit | P2 по=in:по съвещания=meeting+PLURAL .
    story.4:
      say: L тогава=then:тогава | V да=LINKER@suggestion-with(да) останем=stay+we | P в=in града=town+DEFINITE , | P2 където=where-link | V2 си=be+you | C2 щастлива=happy .
      clauses: 2=in-P
    story.5:
      say: E на=to Сара=sara | Eb ѝ=she+DATIVE | V олеква=relieved:олеква_ми , | L2 а=and:а | S2 Омар=omar | V2 признава=confess , | L3 че=that-clause | X3 и_без_това=anyway | V3@verb-after-linker е=AUXILIARY+he загубил=lose+PARTICIPLE | O3 паспортите=passport+PLURAL+DEFINITE им=their:им .
      clauses: 2=main 3=O2
  questions:
    - Защо Сара не иска работата? | Предпочита да лекува пациенти. | Заплатата е ниска. | В Канада е твърде студено.
    - Какво признава Омар? | Че е загубил паспортите. | Че е купил билетите. | Че го е страх да лети.

in-a-meeting:
  title: На съвещание
  patterns:
    said-or-believed:
      name: Какво се говори или се смята
      shape:
        - говори се , че S V+л
        - смята се , че S V
        - очаква се S да V
      notes: hearsay-with(говори_се) hearsay-form clitic-second
      forms: е взискателна → била взискателна
    recommending-and-insisting:
      name: Препоръчваме и настояваме
      shape:
        - препоръчвам Ви да V O
        - S настоява S да V
      notes: ask-someone-with(да) word-for-this-sense(да,че) verb-form-after(да,PRESENT)
  sentences:
    said-or-believed.1:
      say: V говори=speak>say@hearsay-with(говори_се) се=IMPERSONAL , | L2 че=that-clause | S2 новата=new+DEFINITE директорка=director:директорка | V2 била=be+EVIDENTIAL@hearsay-form | C2 много=very взискателна=demanding .
      clauses: 2=O
      also:
        - S2 , V , V2 C2 ~L2
        - новата директорка се говори, че била много взискателна.
        - S2 V2 C2 ~V ~L2
      not: говори се > се говори @clitic-second / говорят се / говори си @hearsay-with(говори_се)
    said-or-believed.2:
      say: V очаква=expect@hearsay-with(очаква_се) се=IMPERSONAL | T2 догодина=next+year:догодина | S2 печалбите=profit+PLURAL+DEFINITE ни=our:ни | V2 да=LINKER нараснат=rise | M2 значително=significantly .
      clauses: 2=O
      also:
        - V (T2 S2) (V2 M2) / V S2 (V2 M2) T2
        - догодина се очаква печалбите ни да нараснат значително.
        - догодина се очаква печалбите ни значително да нараснат.
        - печалбите ни се очаква да нараснат значително догодина.
        - догодина печалбите ни се очаква да нараснат значително.
        - V S2 V2 T2 M2
        - печалбите ни се очаква догодина да нараснат значително.
        - печалбите ни догодина се очаква да нараснат значително.
        - печалбите ни се очаква значително да нараснат догодина.
    said-or-believed.3:
      say: V смята=believe:смятам@hearsay-with(смята_се) се=IMPERSONAL , | L2 че=that-clause | S2 пожарът=fire-blaze+DEFINITE | V2 е=AUXILIARY причинен=cause+PASSIVE | E2@doer-after-verb от=by дефектен=faulty кабел=cable .
      clauses: 2=O
      also: пожарът се смята, че е причинен от дефектен кабел.
      not: смята се > се смята @clitic-second / смятат се / е смята @hearsay-with(смята_се)
    said-or-believed.4:
      say: V съобщава=report-verb@hearsay-with(съобщава_се) се=IMPERSONAL , | L2 че=that-clause | S2 двете=two+DEFINITE корпорации=corporation+PLURAL | V2 планират=plan-verb | O2 сливане=merger .
      clauses: 2=O
      also:
        - S2 , V , V2 O2 ~L2
        - двете корпорации се съобщава, че планират сливане.
      not: съобщава се , че > съобщават се , че @hearsay-with(съобщава_се) / се съобщава , че @clitic-second / съобщава се , да @that-clause-with(че)
    said-or-believed.5:
      say: V изчислено=estimate+PASSIVE@hearsay-with(изчислено_е) е=AUXILIARY , | L2 че=that-clause | S2 проектът=project+DEFINITE | V2 ще=FUTURE отнеме=take-time | O2 [ едно=one ] десетилетие=decade .
      clauses: 2=O
    recommending-and-insisting.1:
      say: V препоръчвам=recommend+i | R [ Ви=you:Вие+DATIVE ] | V2 да=LINKER@ask-someone-with(да) направите=make:направя | O2 резервно_копие=backup на=of данните=data+DEFINITE [ си=own:си>your ] .
      clauses: 2=O
      also: препоръчвам Ви да си направите резервно копие на данните.
      not: да направите > че направите @word-for-this-sense(да,че) / да направете / да ще направите @verb-form-after(да,PRESENT)
    recommending-and-insisting.2:
      say: S госпожа_Новак=ms-novak | V настоява=insist | S2 всеки=every служител=employee | V2 да=LINKER@ask-someone-with(да) бъде=be:бъда | C2 точен=punctual .
      clauses: 2=O
      also: S V V2 C2 S2
      not: всеки служител да > да всеки служител @word-before-word(всеки_служител,да) / че всеки служител @word-for-this-sense(да,че) / всеки служител @word-needed(да)
    recommending-and-insisting.3:
      say: V предлагам=suggest+i | V2 да=LINKER@suggestion-with(предлагам_да) отложим=postpone+we | O2 рекламната=advertising:рекламен+DEFINITE кампания=campaign | T2 до=until:до пролетта=spring+DEFINITE .
      clauses: 2=O
      also:
        - V V2 T2 O2
        - V O2 V2 T2
    recommending-and-insisting.4:
      say: S работниците=worker+PLURAL+DEFINITE | V поискаха=ask-for+PAST>demand | S2 фирмата=company+DEFINITE | V2 да=LINKER@ask-someone-with(да) повиши=raise | O2 заплатите=wage+PLURAL+DEFINITE им=their:им .
      clauses: 2=O
      also: работниците поискаха фирмата да им повиши заплатите.
      not: да повиши > повиши @word-needed(да) / да повишила / да би повиши @verb-form-after(да,PRESENT)
    recommending-and-insisting.5:
      say: V препоръчвате=recommend+you:Вие ли=QUESTION | R@clitic-cluster [ ми=i+DATIVE ] | V2 да=LINKER@ask-someone-with(да) потърся=look-for:потърсвам+i | O2 друг=other доставчик=supplier ?
      clauses: 2=O
      also:
        - да потърся друг доставчик ли ми препоръчвате?
        - препоръчвате ми да потърся друг доставчик ли?
      not: ли ми да > ми ли да @word-before-word(ли,ми) / ли ми че @word-for-this-sense(да,че) / ли ме да @receiver-case(DATIVE)
    story.1:
      say: V говори=speak>say се=IMPERSONAL , | L2 че=that-clause | S2 новият=new+DEFINITE клиент=client , богат=wealthy банкер=banker , | V2 мразел=hate+EVIDENTIAL@hearsay-form | V2b да=LINKER чака=wait .
      clauses: 2=O
    story.2:
      say: V настоявам=insist+i | T2 утре=tomorrow | V2 да=LINKER бъдете=be:бъда+you:Вие | P2 тук=here | T2b точно=precisely в=at девет=nine часа=oclock .
      clauses: 2=O
    story.3:
      say: S Мия=mia | V пристига=arrive | M с=with двайсет=twenty минути=minute+PLURAL закъснение=delay>late-adv | L2 и=and | M2 притеснено=nervously | V2 влиза=enter | P2 в=into празната=empty+DEFINITE заседателна_зала=conference-room .
      clauses: 2=main
    story.4:
      say: M@focus-before-verb заради=because-of мен=i ли=QUESTION | V@verb-after-focus загубихме=lose+PAST+we | O клиента=client+DEFINITE ?
    story.5:
      say: V очакваме=expect+we | O го=he+ACCUSATIVE | T в=at десет=ten , | L2 но=but | V2 казах=say+PAST+i | O2 девет=nine , | L3 защото=because | O3 Ви=you:Вие+ACCUSATIVE | V3 познавам=know-person+i>know | M3 добре=well .
      clauses: 2=main 3=under-2
  questions:
    - С колко закъснява Мия? | С двайсет минути. | С пет минути. | С един час.
    - Защо клиента го няма? | Срещата започва по-късно. | Вече си е тръгнал. | Изпуснал е влака.

two-sides:
  title: Двете страни
  patterns:
    contrasting-facts:
      name: Съпоставяме два факта
      shape:
        - S V , докато S V
        - S V , а S V
      notes: whereas-with(докато) whereas-with(а) parallel-halves
    despite-obstacles:
      name: Какво остава вярно въпреки пречката
      shape:
        - въпреки M S V
        - S ще V , дори и да V
      notes: despite-with(въпреки) even-if-with(дори_и_да) even-if-with(дори_ако)
  sentences:
    contrasting-facts.1:
      say: S Омар=omar | V е=be | C оптимист=optimist , | L2 докато=whereas@whereas-with(докато) | S2 съпругата=wife+DEFINITE му=his:му | V2 е=be | C2 песимистка=pessimist:песимистка .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C
        - S2 V2 C2 , L2 S V C
      not: докато > докога / въпреки / през @whereas-with(докато)
    contrasting-facts.2:
      say: S аз=i | V харесвам=like | O съвременната=contemporary+DEFINITE архитектура=architecture , | L2 докато=whereas@whereas-with(докато) | S2 по-големият=older-brother+PART ми=my:ми брат=older-brother | V2 предпочита=prefer | O2 средновековните=medieval+DEFINITE замъци=castle+PLURAL .
      also:
        - L2 S V O , S2 V2 O2 / L2 S2 V2 O2 , S V O / S2 V2 O2 , L2 S V O
        - V O , L2 S2 V2 O2 ~S
    contrasting-facts.3:
      say: S градското=urban+DEFINITE население=population | V расте=grow , | L2 а=whereas:а@whereas-with(а) | S2 селското=rural+DEFINITE [ население=population ] | V2 намалява=shrink .
      clauses: 2=main
      also:
        - селското население намалява, а градското расте.
        - S2 V2 , L2 S V
      not: а > отколкото / въпреки / вместо @whereas-with(а)
    contrasting-facts.4:
      say: S ти=you | V имаш=have | O твърда=fixed заплата=salary , | L2 докато=whereas@whereas-with(докато) | S2 моите=my+DEFINITE доходи=income+PLURAL | V2 се=REFLEXIVE променят=change-intransitive | T2 всеки=every месец=month .
      also:
        - (S V O , L2 / L2 S V O ,) (S2 V2 T2 / S2 T2 V2 / T2 S2 V2) / L2 S2 (V2 T2) , S V O / S2 (V2 T2) , L2 S V O
        - V O , L2 S2 (V2 T2) ~S
    contrasting-facts.5:
      say: S совите=owl+PLURAL+DEFINITE | T обикновено=usually | V ловуват=hunt | Tb нощем=night:нощем+at , | L2 а=whereas:а@whereas-with(а) | S2 орлите=eagle+PLURAL+DEFINITE | V2 [ ловуват=hunt ] | T2 денем=daytime:денем+in .
      clauses: 2=main
      also: (T S V / S V T) Tb , L2 S2 V2 T2
      not: а > отколкото / през / докога @whereas-with(а)
    despite-obstacles.1:
      say: M въпреки=despite@despite-with(въпреки) силния=heavy-intense+DEFINITE дъжд=rain | S [ тя=she ] | V завърши=finish+PAST | O първия=first+DEFINITE си=own:си>her маратон=marathon .
      also:
        - S (V O M / M V O)
        - въпреки силния дъжд тя си завърши първия маратон.
      not: въпреки > въпреки че @word-not-needed(че) / въпреки на @word-not-needed(на) / макар @word-for-this-sense(въпреки,макар)
    despite-obstacles.2:
      say: V ще=FUTURE продължа=continue+i | Vb да=LINKER пиша=write , | L2 дори=even>even-if@even-if-with(дори_ако) ако=if | S2 никой=nobody | V2 не=not издаде=publish:издавам | O2 романа=novel+DEFINITE ми=my:ми .
      also:
        - L2 S2 V2 O2 , V Vb
        - ще продължа да пиша, дори ако никой не ми издаде романа.
        - дори ако никой не ми издаде романа, ще продължа да пиша.
      not: дори ако > дори че / въпреки ако / дори дали @even-if-with(дори_ако)
    despite-obstacles.3:
      say: M въпреки=despite@despite-with(въпреки) скромната=modest-small+DEFINITE си=own:си>his пенсия=pension | S [ той=he ] | T винаги=always | V помага=help | Mb щедро=generously | R на=to съседите=neighbor+PLURAL+DEFINITE [ си=own:си>his ] .
      also:
        - M S T (Mb V R / V R Mb) / S T (V Mb R / Mb V R / V R Mb) M
        - S , M , T (V Mb R / Mb V R / V R Mb) / M S V T Mb R
    despite-obstacles.4:
      say: V трябва=must | Vb да=LINKER спазвате=obey:спазвам+you-plural | O правилата=rule+PLURAL+DEFINITE , | L2 дори=even>even-if@even-if-with(дори_и_да) [ и=also:и ] да=LINKER | V2 изглеждат=seem+they | C2 абсурдни=absurd .
      also:
        - L2 V2 C2 , V Vb O
      not: да изглеждат > изглеждайки / дали изглеждат @even-if-with(дори_и_да) / да ще изглеждат @word-not-needed(ще)
    despite-obstacles.5:
      say: M въпреки=despite@despite-with(въпреки) няколкото=several+DEFINITE несполуки=setback+PLURAL | S ние=we | T все_още=still:все_още | V сме=be | C оптимисти=optimist+PLURAL>optimistic | Mb за=about изхода=outcome+DEFINITE .
      also:
        - S T V C Mb M / S M T V C Mb / M S V T C Mb
        - S V T C Mb M
        - M (T V) C Mb / T V C Mb M ~S
    story.1:
      say: S Нина=nina | V иска=want | Vb да=LINKER гледа=watch | O звездите=star+PLURAL+DEFINITE , | L2 а=whereas:а | S2 Лео=leo | V2 иска=want | V2b да=LINKER остане=stay | P2 до=next-to камината=fireplace+DEFINITE .
      clauses: 2=main
    story.2:
      say: V ще=FUTURE се=REFLEXIVE кача=climb+i>go | P на=on>up хълма=hill+DEFINITE , | L2 дори_и_да=even-if | V2 трябва=must да=LINKER отида=go+i | M2 сама=alone .
    story.3:
      say: M въпреки=despite ледения=icy+DEFINITE вятър=wind | S Лео=leo | V носи=carry | O телескопа=telescope+DEFINITE ѝ=her:ѝ | L2 и=and | T2 непрекъснато=constantly | V2 мърмори=grumble .
      clauses: 2=main
    story.4:
      say: P на=at:на върха=top+DEFINITE | V поглежда=look:поглеждам+he | Pb през=through телескопа=telescope+DEFINITE | L2 и=and | V2 ахва=gasp | M2 от=from изумление=amazement .
      clauses: 2=main
    story.5:
      say: T два=two часа=hour по-късно=later | S Нина=nina | M отчаяно=desperately | V иска=want | Vb да=LINKER се=REFLEXIVE прибере=go:прибирам_се | P вкъщи=home:вкъщи , | L2 докато=whereas | S2 Лео=leo | V2 отказва=refuse | V2b да=LINKER си=REFLEXIVE тръгне=leave .
  questions:
    - Какво прави Лео по пътя нагоре? | Носи телескопа. | Пее песен. | Прави снимки.
    - Кой иска да се прибере накрая? | Нина. | Лео. | И двамата.
