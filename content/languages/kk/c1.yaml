emphasis:
  title: Ой екпіні
  patterns:
    singling-out:
      name: Адамды не затты бөліп көрсету
      shape:
        - O V+ған — C
        - S дәл P V
      notes: single-out-with(-ған_—) single-out-with(дәл) focus-before-verb
      forms:
        - Нина тапты → тапқан — Нина
        - сіз айттыңыз → айтқан сіз едіңіз
    leading-up:
      name: Басты ойға жетелеу
      shape:
        - E+ға керегі — C
        - … V+атыны — C
      notes: lead-up-with(-атыны) focus-last
      forms:
        - керек → маған керегі
        - алаңдатады → алаңдататыны
        - қалаймын → қалайтыным
  sentences:
    singling-out.1:
      say: P2 ескі=old көпірдің=bridge+GENITIVE жанынан=near | O2 қазба_қалдықты=fossil+ACCUSATIVE | V2 тапқан=find+PARTICIPLE@single-out-with(-қан_—) — | C@focus-last Нина=nina .
      clauses: 2=S
      also:
        - O2 P2 V2 — C
        - (P2 O2) C V2
      not: тапқан > табу / тауып @form-needed(PARTICIPLE) / тапған @form-by-previous-sound(-қан)
    singling-out.2:
      say: O2 бұл=this дизайнды=design+ACCUSATIVE | C2 сонша=so-degree әдемі=beautiful | V2 етіп=make:ету тұрған=AUXILIARY+PARTICIPLE@single-out-with(-ған_—) — | C@focus-last [ оның=its ] қарапайымдылығы=simplicity+its .
      clauses: 2=S
      also: O2 C C2 V2
      not: тұрған > тұру / тұрып @form-needed(PARTICIPLE) / тұрген @vowel-harmony
    singling-out.3:
      say: O3 студияны=studio+ACCUSATIVE | V3 жапқым=close+OPTATIVE+i | V3b келгенде=come+when-link>want+when-link , | O2 мені=i+ACCUSATIVE | V2 сабырға_шақырған=reassure+PARTICIPLE@single-out-with(-ған_…_едіңіз) | C@focus-before-verb сіз=you:сіз | V едіңіз=be+PAST+you .
      clauses: 2=S 3=under-2
      also:
        - O2 O3 V3 V3b V2 C V
        - O3 V3 V3b , O2 C V2 V
        - O2 O3 V3 V3b C V2 V
        - (O3-V3-V3b O2) V2 — C ~V
      not: едіңіз > едім / едік / едің @verb-agrees
    singling-out.4:
      say: S [ біз=we ] | M ірі=large жобада=project+on | T алғаш_рет=first-time | P@focus-before-verb [ дәл=exactly@single-out-with(дәл) ] Токиода=tokyo+in | V бірлесіп_жұмыс_істедік=collaborate+PAST+we .
      also: (S M T P) V
    singling-out.5:
      say: O2 әріптестерін=colleague+PLURAL+his+ACCUSATIVE | V2 ренжітетін=offend+PARTICIPLE@single-out-with(-етін_—) — | C [ оның=his ] сыны=criticism+his емес=not , | Cb@focus-last кекесіні=sarcasm+his .
      clauses: 2=S
      also:
        - O2 V2 — Cb , C
        - оның әріптестерін ренжітетін — сыны емес, кекесіні.
        - әріптестерін ренжітетін — оның кекесіні, сыны емес.
    leading-up.1:
      say: E маған=i+DATIVE | S керегі=need+NOMINALIZER@lead-up-with(керегі) — | C жақсы=good желдетілетін=ventilation+PASSIVE кең=spacious бөлме=room .
      also:
        - маған керегі — кең, жақсы желдетілетін бөлме.
        - C — E S
      not: керегі > керегін / керегіне / керегінен @subject-case(NOMINATIVE)
    leading-up.2:
      say: P2 Нинаның=nina+GENITIVE бойында=in:бойында>about | O2 бізді=we+ACCUSATIVE | M2 ең=most қатты=very:қатты | V2 сүйсіндіретіні=admire+CAUSATIVE+NOMINALIZER@lead-up-with(-етіні) — | C қиын=difficult кездегі=times-period+in қайсарлығы=resilience+her .
      clauses: 2=S
      also: O2 P2 M2 V2 — C
    leading-up.3:
      say: O2 зерттеушілерді=researcher+PLURAL+ACCUSATIVE | V2 алаңдататыны=worry-someone+NOMINALIZER@lead-up-with(-атыны) — | C өзендеріміздегі=river+PLURAL+our+in биоалуантүрліліктің=biodiversity+GENITIVE жоғалуы=loss .
      clauses: 2=S
      not: алаңдататыны > алаңдататынын / алаңдататынына @subject-case(NOMINATIVE) / алаңдатып @lead-up-with(-атыны)
    leading-up.4:
      say: T2 жалықтыратын=tedious жиналыстан=meeting+ABLATIVE кейін=after | S2 [ менің=i+GENITIVE ] | V2 бар=all:бар қалайтыным=want+NOMINALIZER+i@lead-up-with(бар_қалайтыным) — | C [ бой=body:бой ] сергітетін=refreshing серуен=walk-noun .
      clauses: 2=S
      also:
        - S2 T2 V2 — C
        - S2 V2 — T2 C
      not: қалайтыным > қалаймын @lead-up-with(-йтыным) / қалайтынымды / қалайтыныма @subject-case(NOMINATIVE)
    leading-up.5:
      say: S2 [ сіздің=you:сіз+GENITIVE ] | T2 [ ең=most ] алдымен=first-adv | V2 істейтініңіз=do+NOMINALIZER+you>do+should@lead-up-with(-йтініңіз) — | C асүйдегі=kitchen+in барлық=all>every электр_құралын=appliance+ACCUSATIVE токтан_ажырату=unplug+INFINITIVE .
      clauses: 2=S
      also: T2 S2 V2 — C
    story.1:
      say: T күнде=every:күнде таңертең=morning:таңертең | S Силва_мырза=mr-silva | P2 бағынан=garden+his+from | S2 тағы=other:тағы бір=one көшеттің=seedling+GENITIVE | V2 жоғалғанын=disappear+that-clause | V көретін=see+PAST+HABITUAL>discover .
      clauses: 2=O
    story.2:
      say: O3 көкөністерімді=vegetable+PLURAL+my | V3 құртып=destroy жүрген=AUXILIARY+PARTICIPLE | C2 сіздің=your:сіздің итіңіз=dog+your | V2 екеніне=be+that-clause | S мен=i | C@complement-after-subject сенімдімін=certain+i .
      clauses: 2=O 3=S2
    story.3:
      say: S Том=tom | O2 салқын=chilly түнді=night+ACCUSATIVE | M2 онымен=he+with бірге=together | O3 бақ=garden | V3 күзетіп=watch:күзету+CONVERB | V2 өткізуге=spend-time+INFINITIVE | M амалсыз=reluctantly | V келісті=agree-consent+PAST .
      clauses: 2=O 3=under-2
    story.4:
      say: S2 олардың=they+GENITIVE | T2 түн_ортасында=midnight+at | V2 көргені=see+NOMINALIZER — | P3 салат_жапырағына=lettuce+DATIVE қарай=toward | V3 сап_түзеп=march-verb бара=go жатқан=PROGRESSIVE+PARTICIPLE | C ұлулар=snail+PLURAL әскері=army | V еді=be+PAST .
      clauses: 2=S 3=in-C
    story.5:
      say: T ертеңіне=next:ертеңіне+day | R2 иттен=dog+ABLATIVE | M2 ресми=formal түрде=kind>formal | O2 кешірім=apology | V2 сұрап=ask-for+CONVERB , | R оған=it+to>dog | O дәу=enormous сүйек=bone | V берді=give+PAST>receive .
  questions:
    - Көкөністерді не құртып жүрген? | Ұлулар. | Көгершіндер. | Томның иті.
    - Кешірім сұраумен қатар итке не берді? | Сүйек. | Доп. | Көрпе.

whatever-happens:
  title: Не болса да
  patterns:
    no-matter-how:
      name: Дәреженің ештеңе өзгертпейтінін айту
      shape:
        - S қанша V+са да , S V
        - S қандай C болса да , S V
      notes: no-matter-with(қанша_…_-са_да) verb-form-before(да,CONDITIONAL)
      forms:
        - шаршау → қанша шаршаса да
        - қиын → қандай қиын болса да
    covering-every-case:
      name: Барлық жағдайды қамту
      shape:
        - не V+са да , S V
        - V+са да , V+маса да , S V
      notes: no-matter-with(-са_да) whether-or-not-with(-са_да_…_-маса_да)
      forms:
        - не болса да
        - кім келсе де
        - қайда барса да
        - ұнаса да, ұнамаса да
  sentences:
    no-matter-how.1:
      say: S Сара=sara | M2 қанша=how-much>how | V2 шаршаса=tired:шаршау+CONDITIONAL | L2 да=no-matter:да@no-matter-with(қанша_…_-са_да) , | M науқастарымен=patient+PLURAL+her+with | T әрқашан=always | Mb сыпайы=tactful | V сөйлеседі=talk>be .
      also: (S M2-V2-L2) (M T) Mb V
      not: шаршаса да > шаршаса де @vowel-harmony / шаршайды да / шаршау да @verb-form-before(да,CONDITIONAL)
    no-matter-how.2:
      say: R2 [ маған=i+to ] | M2 қанша=how-much>how+much | V2 жағымпаздансаң=flatter+CONDITIONAL+you | L2 да=no-matter:да@no-matter-with(қанша_…_-саң_да) , | O көлігімді=car+my+ACCUSATIVE | R [ саған=you+to ] | V бермеймін=give+not+i>lend+not .
      also:
        - (R2 M2) V2 L2 , (R O) V
        - O , R2 M2 V2 L2 , R V
      not: жағымпаздансаң > жағымпазданасың / жағымпаздану @verb-form-before(да,CONDITIONAL) / жағымпаздансең @vowel-harmony
    no-matter-how.3:
      say: S2 [ біз=we ] | O2 балконды=balcony+ACCUSATIVE | T2 қаншалықты=how:қаншалықты жиі=often | V2 тазаласақ=clean-verb+CONDITIONAL+we | L2 та=no-matter:да@no-matter-with(қаншалықты_…_-сақ_та) , | S көгершіндер=pigeon+PLURAL | T үнемі=always:үнемі | V қайтып_келеді=return:қайтып_келу .
      also:
        - (S2 O2 T2) V2 L2 , (S T) V
        - S , S2 O2 T2 V2 L2 , T V
      not: та > да @form-by-previous-sound(та) / те / де @vowel-harmony
    no-matter-how.4:
      say: C2 қаншалықты=how:қаншалықты шындыққа_жанасымды=plausible | V2 көрінсе=seem+CONDITIONAL>sound-verb | L2 де=no-matter:да@no-matter-with(қаншалықты_…_-се_де) , | S журналист=journalist | O әр=every қауесетті=rumor+ACCUSATIVE | V тексеруі=check | Vb керек=must .
      also: (C2-V2-L2 S O) V Vb
    no-matter-how.5:
      say: S2 тапсырма=task | C2 қандай=how:қандай қиын=daunting | V2 көрінсе=seem+CONDITIONAL | L2 де=no-matter:да@no-matter-with(қандай_…_-се_де) , | S бұл=this әйелдер=woman+PLURAL | O [ оны=it+ACCUSATIVE ] | V бітіреді=finish .
      also: (S2 C2 V2 L2 , O S / S S2 C2 V2 L2 , O) V
    covering-every-case.1:
      say: P2 жұмыста=work-noun+at | S2 не=what>whatever | V2 болса=happen+CONDITIONAL | L2 да=no-matter:да>whatever@no-matter-with(не_болса_да) , | R маған=i+to | T әрқашан=always | V сыр_айта=confide | Vb аласың=can:алу+you .
      also: (P2-S2-V2-L2 R T) V Vb
      not: болса да > болса де @vowel-harmony / болады да / болу да @verb-form-before(да,CONDITIONAL)
    covering-every-case.2:
      say: O2 бұл=this тапқыр=ingenious механизмді=mechanism+ACCUSATIVE | S2 кім=who>whoever | V2 жобаласа=design-verb+CONDITIONAL | L2 [ да=no-matter:да>whoever@no-matter-with(кім_…_-са_да) ] , | S [ ол=he ] | M сағат=clock туралы=about | O көп=much | V білген=know+PAST .
      also: (O2 S2) V2 L2 , (S M) O V
    covering-every-case.3:
      say: S2 нәтиже=result | E2 [ бізге=we+DATIVE ] | V2 ұнаса=like:ұнау+CONDITIONAL да=whether:да , | V3 ұнамаса=like:ұнау+not+CONDITIONAL да=whether:да@whether-or-not-with(ұнаса_да_ұнамаса_да) , | O шотты=invoice+ACCUSATIVE | V төлеуіміз=pay+we | Vb керек=must .
      clauses: 3=beside-2
      also: (O (S2 E2)-V2-V3) V Vb
      not: ұнамаса > ұнамайды / ұнамау @verb-form-before(да,CONDITIONAL) / ұнамасақ @liked-thing-is-subject(ұнау)
    covering-every-case.4:
      say: S Мия=mia | P2 қайда=where-to>wherever | V2 барса=go+CONDITIONAL | L2 да=no-matter:да>wherever@no-matter-with(қайда_…_-са_да) , | O сурет_дәптерін=sketchbook+ACCUSATIVE және=and бірнеше=a-few қарындашын=pencil+ACCUSATIVE | V ала=take жүреді=AUXILIARY .
      also:
        - P2 V2 L2 , S O V
        - Мия қайда барса да, бірнеше қарындашын және сурет дәптерін ала жүреді.
        - S O P2 V2 L2 V
        - қайда барса да, Мия бірнеше қарындашын және сурет дәптерін ала жүреді.
    covering-every-case.5:
      say: O2 қай=which>whichever бағытты=itinerary+ACCUSATIVE | V2 таңдасаңыз=choose+CONDITIONAL+you | L2 да=no-matter:да>whichever@no-matter-with(қай_…_-саңыз_да) , | P түбекте=peninsula+on | O екі=two түн=night | V өткізесіз=spend-time+you .
      also: O2 V2 L2 , O P V
      not: таңдасаңыз > таңдайсыз / таңдау @verb-form-before(да,CONDITIONAL) / таңдасаң @form-matches-listener
    story.1:
      say: S Омар=omar | R қызына=daughter+his+to | S3 не=what>whatever | V3 болса=happen+CONDITIONAL | L3 да=no-matter:да>whatever | P2 оның=her кешінде=party+at | O2 гитара=guitar | V2 тартуға=play-music:тарту+INFINITIVE | V уәде_берді=promise+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T сол=that:сол күні=day | S ол=he | M2 қанша=how-much>how+hard-adv | V2 іздесе=search+CONDITIONAL | L2 де=no-matter:да , | O гитарасын=guitar+his+ACCUSATIVE | V таба=find | Vb алмады=can:алу+not+PAST .
    story.3:
      say: S2 аспабың=instrument+your | V2 болса=be+CONDITIONAL>have да=whether:да , | V3 болмаса=be+not+CONDITIONAL>have+not да=whether:да , | S он=ten бала=child | O концерт=concert | V күтіп=expect отыр=AUXILIARY+PROGRESSIVE .
      clauses: 3=beside-2
    story.4:
      say: S ол=he | O кәстрөлдер=pot+PLURAL мен=and:мен ағаш=wooden қасықтарды=spoon+PLURAL+ACCUSATIVE | V үлестірді=hand-out+PAST , | S2 тосын=spontaneous концерт=concert | M2 керемет=phenomenal сәтті=success:сәтті | V2 өтті=pass+PAST>be .
      clauses: 2=main
    story.5:
      say: S бұл=this>that — | P2 сенің=your кәстрөлдеріңнен=pot+PLURAL+from | T2 бұрын-соңды=ever | V2 шыққан=exit+PARTICIPLE>come | C ең=most жақсы=good нәрсе=thing .
      clauses: 2=in-C
  questions:
    - Омар қандай қиындыққа тап болды? | Гитарасын жоғалтып алды. | Қолын жарақаттап алды. | Әндерді ұмытып қалды.
    - Балалар кәстрөлдермен не істеді? | Музыка ойнады. | Сорпа пісірді. | Мұнара тұрғызды.

hindsight:
  title: Өткенге көз салу
  patterns:
    another-present:
      name: Өткен басқаша болса, бүгін не болатынын елестету
      shape: S V+ған болса , қазір S V+ар еді
      notes: mixed-condition unreal-past-with(-ған_болса) unreal-result-with(-ар_еді)
      forms:
        - бітіру → бітірген болса, бітіргенде
        - болу → қазір болар еді, болмас еді
    deducing-the-past:
      name: Не болғанын топшылау
      shape:
        - S V+ған болуы керек
        - S V+ған болуы мүмкін
      notes: past-deduction-with(-ған_болуы_керек) past-deduction-with(-ған_болуы_мүмкін)
      forms:
        - жеу → жеген болуы керек
        - қайту → қайтқан болуы мүмкін
        - біту → біткен болуы мүмкін емес
  sentences:
    another-present.1:
      say: T2 кеше_түнде=last-night | O2 телефонымды=phone+my+ACCUSATIVE | V2 қуаттаған=charge-battery болсам=AUXILIARY+if+i@mixed-condition , | S [ біз=we ] | T қазір=now | V адасып=lost:адасу жүрмес=AUXILIARY+not | Vb едік=AUXILIARY+we .
      also: (T2 O2) V2 , (S T) V Vb
      not: жүрмес едік > жүрмедік едік @unreal-result-with(-мес_еді) / жүрмес еді @verb-agrees / едік жүрмес @helper-after-verb
    another-present.2:
      say: L2 [ егер=if ] | O2 жақсырақ=good+COMPARATIVE аяқ_киім=shoe | V2 киген=wear болсаң=AUXILIARY+if+you@mixed-condition , | T қазір=now | P аяғыңда=foot+your+on>you | S күлдіреуік=blister | V болмас=be+not>have+not | Vb еді=AUXILIARY .
      also:
        - L2 O2 V2 , (T P S) V Vb
        - (T P) S V Vb , L2 O2 V2
      not: киген болсаң > кидің болсаң / кию болсаң @unreal-past-with(-ген_болсаң) / болсаң киген @helper-after-verb
    another-present.3:
      say: S [ ол=he ] | O2 шәкірттік=apprenticeship оқуын=study+VERBAL_NOUN+ACCUSATIVE | V2 бітірген=finish болса=AUXILIARY+if@mixed-condition , | T бүгін=today | C ағаш_ұстасы=carpenter | V болар=be | Vb еді=AUXILIARY .
      also: O2 V2 , (S T) C V Vb
      not: болар еді > болды еді @unreal-result-with(-ар_еді) / болар едім @verb-agrees / еді болар @helper-after-verb
    another-present.4:
      say: S2 [ олар=they ] | O2 мұраларын=inheritance+their+ACCUSATIVE | V2 ысырап_етпегенде=squander+not+if@mixed-condition , | O жеміс_бағына=orchard+DATIVE | T әлі=still [ де=also:де ] | V иелік_етер=own-verb | Vb еді=AUXILIARY .
      also: (S2 O2 V2 , (O T) / O2 V2 , (S2 O T)) V Vb
    another-present.5:
      say: S2 ата-анасы=parent+her | O2 сонша=so-degree [ көп=much ] нәрсені=thing+ACCUSATIVE | V2 құрбан_етпегенде=sacrifice-verb+not+if@mixed-condition , | S Сара=sara | T бүгін=today | C дәрігер=doctor | V болар=be | X@question-particle-after-focus(ма) ма=QUESTION | Vb еді=AUXILIARY ?
      also: (S2 O2 V2 , T S / S , S2 O2 V2 , T) C V X Vb
    deducing-the-past.1:
      say: O тортты=cake+ACCUSATIVE | S біреу=someone | V жеген=eat+PARTICIPLE | Vb болуы_керек=must-deduction@past-deduction-with(-ген_болуы_керек) , | L2 өйткені=because | P2 барлық_жерде=everywhere | S2 үгінді=crumb | V2 жатыр=lie>exist .
      also: (O S) V Vb , L2 (P2 S2) V2
      not: жеген > жеді / жеп / жейді @verb-form-before(болуы_керек,PARTICIPLE)
    deducing-the-past.2:
      say: S төлқұжатыңның=passport+your+GENITIVE мерзімі=time:мерзім | V біткен=end-verb:біту+PARTICIPLE>expire | Vb болуы=AUXILIARY мүмкін=may>can емес=not@past-deduction-with(-кен_болуы_мүмкін_емес) , | L2 өйткені=because | O2 [ оны=it+ACCUSATIVE ] | T2 өткен=last-previous жылы=year ғана=only:ғана | V2 жаңарттың=renew+PAST+you .
      also: S V Vb , L2 T2 O2 V2
    deducing-the-past.3:
      say: S [ мен=i ] | O2 кеңсені=office+ACCUSATIVE | V2 жинастырып=tidy-verb жүргенде=PROGRESSIVE+while , | O түбіртекті=receipt+ACCUSATIVE | V бір_жерге_қоя_салған=misplace+PARTICIPLE | Vb болуым=AUXILIARY+i мүмкін=may@past-deduction-with(-ған_болуым_мүмкін) .
      also: (S O2-V2 O) V Vb
    deducing-the-past.4:
      say: S батареялар=radiator+PLURAL | C суық=cold , | L2 [ демек=so:демек ] , | T2 түнде=night+during | S2 жылу=heating | V2 тоқтап=stop қалған=AUXILIARY+PARTICIPLE | V2b болуы_керек=must-deduction@past-deduction-with(-ған_болуы_керек) .
      clauses: 2=main
      also: S C , L2 , S2 T2 V2 V2b
      not: қалған > қалды / қалып / қалады @verb-form-before(болуы_керек,PARTICIPLE)
    deducing-the-past.5:
      say: S альпинистер=mountaineer+PLURAL | M қиын=difficult жер_бедеріне=terrain+DATIVE байланысты=owing-to>because-of | V кері_қайтқан=turn-back+PARTICIPLE | Vb болуы=AUXILIARY мүмкін=may@past-deduction-with(-қан_болуы_мүмкін) .
      also: M S V Vb
      not: кері_қайтқан болуы > кері_қайтты болуы / кері_қайтады болуы @verb-form-before(болуы_мүмкін,PARTICIPLE) / кері_қайтқан болуым @verb-agrees
    story.1:
      say: S Мия=mia | P студиясының=studio+her+GENITIVE есігінің=door+GENITIVE алдынан=in-front | O бір=one шоқ=bouquet:шоқ шегіргүл=violet | V тапты=find+PAST , | L2 бірақ=but | S2 тілхат=note | V2 жоқ=exist+not еді=PAST .
      clauses: 2=main
    story.2:
      say: S бір=one ұялшақ=timid ғашық=admirer | O2 гүлді=flower+ACCUSATIVE>they | R2 саған=you+for | V2 қалдырып=leave-behind+CONVERB , | V қашып_кеткен=run-away+PARTICIPLE | Vb болуы_керек=must-deduction .
    story.3:
      say: P2 жұмысқа=work-noun+to | T2 уақытында=on-time | V2 келген=come болсам=AUXILIARY+if+i , | S3 оның=he+GENITIVE>it | C3 кім=who | V3 екенін=be+that-clause | V білер=know | Vb едім=AUXILIARY+i .
      clauses: 3=O
    story.4:
      say: S2 Омар=omar | O3 Сараға=sara+DATIVE арналған=for:арналған сыйлығын=gift+his+ACCUSATIVE | V3 іздеп=look-for+CONVERB , | V2 жүгіріп_кіргенше=rush-in+until , | S олар=they | T күні=day бойы=throughout>all | V жорамалдап=speculate отырды=AUXILIARY+PAST .
      clauses: 3=under-2
    story.5:
      say: O2 бәтеңкемнің_бауын=shoelace+my+ACCUSATIVE | V2 байлап=tie жатқанда=PROGRESSIVE+while , | O гүлді=flower+ACCUSATIVE | P осында=here | V қалдырып=leave-behind кеткен=AUXILIARY | Vb болуым_керек=must-deduction+i !
  questions:
    - Гүл шын мәнінде кімге арналған еді? | Сараға. | Мияға. | Нинаға.
    - Омар гүлді не үшін жерге қойған болуы керек? | Бәтеңкесінің бауын байлау үшін. | Телефонға жауап беру үшін. | Кілтін іздеу үшін.

saying-it-briefly:
  title: Ықшамдап айту
  patterns:
    act-after-act:
      name: Бір істі келесісімен ықшам жалғау
      shape:
        - S O V+п , O V
        - O V+ған соң , S V
      notes: linking-verb-form(-п) after-with(-ған_соң) shared-subject
      forms:
        - жинау → жинап
        - шығу → шығып
        - өсу → өскен соң
    accompanying-circumstance:
      name: Қатар жүретін істі қосу
      shape:
        - S O V+п V
        - S O V+ған күйі V
      notes: accompanying-with(-п) accompanying-with(-ған_күйі) converb-before-main
      forms:
        - күңкілдеу → күңкілдеп
        - еске алу → еске алып
        - ұстау → ұстаған күйі
  sentences:
    act-after-act.1:
      say: S Новак_ханым=ms-novak | O2 келісімшарттың=contract+GENITIVE әр=every бетін=page+ACCUSATIVE | V2 мұқият_қарап_шығып=scrutinize+CONVERB@linking-verb-form(-ып) , | T ақыры=finally | O [ оған=it+DATIVE ] | V қол_қойды=sign+PAST .
      also:
        - (S O2 V2 , O T / O2 V2 , (S T O)) V
        - S T O2 V2 , O V
      notes: shared-subject
    act-after-act.2:
      say: S [ мен=i ] | P2 Канадада=canada+in | V2 өскен=grow-up+PARTICIPLE | L2 соң=after:соң@reason-with(-кен_соң) , | O ұзақ=long , суық=cold қысқа=winter+DATIVE | V үйренгенмін=accustomed+i .
      also:
        - P2 V2 L2 , S O V
        - мен Канадада өскен соң, суық, ұзақ қысқа үйренгенмін.
        - Канадада өскен соң, мен суық, ұзақ қысқа үйренгенмін.
        - мен Канадада өсіп, ұзақ, суық қысқа үйренгенмін.
        - мен Канадада өстім, ұзақ, суық қысқа үйренгенмін.
        - Канадада өсіп, мен ұзақ, суық қысқа үйренгенмін.
        - мен Канадада өсіп, суық, ұзақ қысқа үйренгенмін.
      not: өскен соң > өстім соң / өсіп соң @verb-form-before(соң,PARTICIPLE) / соң өскен @linker-last
    act-after-act.3:
      say: O2 асүйді=kitchen+ACCUSATIVE | V2 жөндеуден_өткізген=renovate+PARTICIPLE | L2 соң=after:соң@after-with(-ген_соң) , | M жаңа=new жиһазға=furniture+for | S ақшамыз=money+our | V қалмады=remain+not+PAST .
      also:
        - O2 V2 L2 , S M V
        - асүйді жөндеуден өткізіп, жаңа жиһазға ақшамыз қалмады.
        - асүйді жөндеуден өткіздік, жаңа жиһазға ақшамыз қалмады.
      not: жөндеуден_өткізген > жөндеуден_өткіздік / жөндеуден_өткізіп / жөндеуден_өткізу @verb-form-before(соң,PARTICIPLE)
    act-after-act.4:
      say: S зерттеушілер=researcher+PLURAL | O2 жеткілікті=enough үлгі=specimen | V2 жинап=collect+CONVERB@linking-verb-form(-п) , | P зертханаға=laboratory+to | V оралды=return+PAST .
      also: O2 V2 , S P V
      not: жинап > жинау / жина / жинауды @linking-verb-form(-п)
      notes: shared-subject
    act-after-act.5:
      say: T2 бір_рет=once | V2 алданған=cheat-swindle+PASSIVE+PARTICIPLE | L2 соң=after:соң@after-with(-ған_соң) , | S Том=tom | T енді=now:енді | O тым=too>unusually арзан=cheap ұсыныстардан=offer-noun+PLURAL+ABLATIVE | V сақтанады=wary:сақтану .
      also:
        - (T2 V2 L2 , (S T) O / T2 V2 L2 , S O T / S T2 V2 L2 , (T O)) V
        - T2 V2 S (T O) V ~L2
    accompanying-circumstance.1:
      say: S Лео=leo | O2 билетін=ticket+his+ACCUSATIVE | M2 бір=one қолына=hand+in | V2 қысып_ұстаған=clutch+PARTICIPLE | L2 күйі=state@accompanying-with(-ған_күйі) | P перрон=platform бойымен=along | V жүгірді=run+PAST .
      also: (S (O2 M2)-V2-L2 P) V
      not: қысып_ұстаған > қысып_ұстады / қысып_ұстайды / қысып_ұстаса @verb-form-before(күйі,PARTICIPLE)
    accompanying-circumstance.2:
      say: S [ біз=we ] | S2 саусақтарымыз=finger+PLURAL+our | M2 суықтан=cold-noun+because-of | V2 қатып=numb:қату+CONVERB@accompanying-with(-ып) , | O соңғы=last автобусты=bus+ACCUSATIVE | V күттік=wait+PAST+we .
      also: (S (S2 M2)-V2 O) V
    accompanying-circumstance.3:
      say: S екі=two қарт=elderly дос=friend | P бақта=garden+in | O2 жастық_шағын=youth+their+ACCUSATIVE | V2 еске_алып=reminisce+CONVERB@accompanying-with(-ып) | V отырды=sit+PAST .
      also: (S P O2-V2) V
      not: еске_алып > еске_алу / еске_алды / еске_алады @accompanying-with(-ып)
    accompanying-circumstance.4:
      say: P2 терезенің=window+GENITIVE сыртында=outside-of | S2 көліктер=car+PLURAL | V2 сигнал_беріп=honk тұрғанда=PROGRESSIVE+while@accompanying-with(-іп_тұрғанда) , | S [ мен=i ] | O жұмысыма=work-noun+my+DATIVE | V зейін_қоя=concentrate | Vb алмаймын=can:алу+not+i .
      also: (S (P2 S2)-V2 O) V Vb
    accompanying-circumstance.5:
      say: S жолаушылар=passenger+PLURAL | M2 ұзақ=long кідіріске=delay+DATIVE | V2 күңкілдеп=grumble+CONVERB@accompanying-with(-п) , | P қапырық=stuffy пойыздан=train+ABLATIVE | V түсті=descend+PAST>leave .
      also: (S M2-V2 P) V
      not: күңкілдеп > күңкілдеу / күңкілдеуді @accompanying-with(-п) / күңкілдап @vowel-harmony
    story.1:
      say: T2 түнде=night+at | O2 мейрамхананы=restaurant+ACCUSATIVE | V2 жапқан=close+PARTICIPLE | L2 соң=after:соң , | S Том=tom | P3 қораптардың=box+PLURAL+GENITIVE арасында=among | S3 бірдеңенің=something+GENITIVE | V3 сыбдырлағанын=rustle+that-clause | V естіді=hear+PAST .
      clauses: 3=O
    story.2:
      say: S2 жүрегі=heart+his | V2 дүрсілдеп=pound-beat+CONVERB , | P3 қолына=hand+his+in | O3 таба=frying-pan | V3 ұстап=hold+CONVERB , | S ол=he | P дыбыс=noise:дыбыс шыққан=exit жаққа=side>toward | V ұрлана_басып=creep барды=go+PAST .
    story.3:
      say: M ұрының=thief+GENITIVE орнына=instead-of | S ол=he | O2 бір=one тілім=piece нанды=bread+ACCUSATIVE | V2 кеміріп=gnaw отырған=PROGRESSIVE+PARTICIPLE | O қаңғыбас=stray марғауды=kitten+ACCUSATIVE | V көрді=see+PAST>find .
      clauses: 2=in-O
    story.4:
      say: S кішкентай=small қонақ=guest | O2 Томның=tom+GENITIVE ең=most жақсы=good балығын=fish+ACCUSATIVE | V2 жеп=eat алып=AUXILIARY+CONVERB , | P оның=his қалпағында=hat+in | V ұйықтап_қалды=fall-asleep+PAST .
    story.5:
      say: S титтей=tiny гурман=gourmet | T енді=now:енді | Tb күнде=every:күнде кешке=evening | P сонда=there | V тамақтанады=dine , | L2 бірақ=but>and | T2 ешқашан=never | O2 шот=bill | V2 төлеген=pay+PARTICIPLE | X2 емес=not .
      clauses: 2=main
  questions:
    - Сыбдырлаған не екен? | Марғау. | Ұры. | Кірпі.
    - Қонақ қайда ұйықтап қалды? | Томның қалпағында. | Қорапта. | Табада.

reports:
  title: Есептер
  patterns:
    naming-an-action:
      name: Істі зат ретінде атау
      shape:
        - O+ды V+у … V
        - S+ның V+уы … V
      notes: action-as-noun-with(-у) subject-as-owner
      forms:
        - жабдықты тексереді → жабдықты тексеру
        - театр бұзылды → театрдың бұзылуы
    formal-links:
      name: Ойды ресми түрде байланыстыру
      shape:
        - M+ға байланысты S V
        - M+ға сәйкес S V
      notes: formal-link-with(байланысты) formal-link-with(сәйкес) postposition-takes-case(байланысты,DATIVE)
      forms:
        - ақауға байланысты
        - ережеге сәйкес
        - шотқа қатысты
        - шығын тұрғысынан
  sentences:
    naming-an-action.1:
      say: S ескі=old көпірді=bridge+ACCUSATIVE қалпына_келтіру=restoration+VERBAL_NOUN@action-as-noun-with(-у) | T кемінде=at-least екі=two жылға=year+DATIVE | V созылады=last-verb>take-time .
      not: қалпына_келтіру > қалпына_келтіреді / қалпына_келтіріп @action-as-noun-with(-у) / қалпына_келтіруді @subject-case(NOMINATIVE)
    naming-an-action.2:
      say: S театрдың=theater+GENITIVE бұзылуы=demolition+PASSIVE@action-as-noun-with(-уы) | O жергілікті=local тұрғындардың=resident+PLURAL+GENITIVE толассыз=constantly:толассыз>wave шағымын=complaint+ACCUSATIVE | V тудырды=provoke+PAST .
      also: O S V
      not: бұзылуы > бұзылды @action-as-noun-with(-уы) / бұзылу / бұзылуым @subject-as-owner
    naming-an-action.3:
      say: S жабдықты=equipment+ACCUSATIVE тұрақты=regular тексеру=inspection+VERBAL_NOUN@action-as-noun-with(-у) | O апат=accident ықтималдығын=likelihood+ACCUSATIVE | M айтарлықтай=substantially | V азайтады=reduce .
      also: (S M O / O S M) V
      not: тексеру > тексереді @action-as-noun-with(-у) / тексеруді / тексеруге @subject-case(NOMINATIVE)
    naming-an-action.4:
      say: S [ біздің=our ] университетпен=university+with ынтымақтастығымыз=collaboration+our | O жаңа=new түрдің=species+GENITIVE ашылуына=discovery:ашылу+DATIVE@action-as-noun-with(-уы) | V әкелді=lead-to+PAST .
      also:
        - O S V
        - университетпен біздің ынтымақтастығымыз жаңа түрдің ашылуына әкелді.
    naming-an-action.5:
      say: S паром=ferry қатынасының=service-transport+GENITIVE тоқтатылуы=suspension:тоқтату+PASSIVE@action-as-noun-with(-уы) | O бірнеше=a-few ауылды=village+ACCUSATIVE | C мүлде=completely оқшау=isolated | V қалдырды=leave-in-state+PAST .
      also: O S C V
    formal-links.1:
      say: M құрылымдық=structural зақымға=damage+DATIVE байланысты=owing-to>in-view-of@formal-link-with(байланысты) | S кітапхана=library | T белгісіз_мерзімге=indefinitely | C жабық=closed | V болады=be>remain .
      also:
        - S M T C V
        - M T S C V
      not: зақымға > зақым / зақымды / зақымнан @postposition-takes-case(байланысты,DATIVE)
    formal-links.2:
      say: S [ мен=i ] | S2 сіз=you:сіз | T2 өткен=last-previous аптада=week+in | V2 жіберген=send+PARTICIPLE | M шотқа=invoice+DATIVE қатысты=with-regard-to@formal-link-with(қатысты) | V жазып=write | Vb отырмын=AUXILIARY+PROGRESSIVE+i .
      clauses: 2=in-M
      also:
        - S T2 S2 V2 M V Vb
        - (S2 T2) V2 M S V Vb
    formal-links.3:
      say: M техникалық=technical ақауға=malfunction+DATIVE байланысты=owing-to@formal-link-with(байланысты) | O қабылдау=appointment уақытыңызды=time+your+ACCUSATIVE | V кейінге_қалдыруға=postpone+INFINITIVE | Vb мәжбүр_болдық=must:мәжбүр_болу+PAST+we .
      also: O M V Vb
    formal-links.4:
      say: M жаңа=new ережелерге=rule+PLURAL+DATIVE сәйкес=in-accordance-with@formal-link-with(сәйкес) | S барлық=all үміткер=applicant | O бірдей=same өлшемшарттарға=criterion+PLURAL+DATIVE | V сай_келуі=meet-satisfy | Vb керек=must .
      also: S M O V Vb
      not: ережелерге > ережелер / ережелерді / ережелерден @postposition-takes-case(сәйкес,DATIVE)
    formal-links.5:
      say: M шығын=cost-noun тұрғысынан=in-terms-of@formal-link-with(тұрғысынан) | S екі=two нұсқаның=option+GENITIVE арасындағы=between айырмашылық=difference | C болмашы=negligible .
      also: S M C
      not: шығын тұрғысынан > тұрғысынан шығын @word-after-noun(тұрғысынан) / шығынға тұрғысынан / шығынды тұрғысынан @postposition-takes-case(тұрғысынан,NOMINATIVE)
    story.1:
      say: S Нинаның=nina+GENITIVE есебі=report | S2 жабайы=wild өсімдіктерді=vegetation+ACCUSATIVE жою=removal | R2 қаладағы=town+in араларға=bee+PLURAL+to | C2 зиянды=detrimental | V2 екенін=be+that-clause | V көрсетті=show+PAST .
      clauses: 2=O
    story.2:
      say: M осы=this:осы нәтижелерді=result+PLURAL+ACCUSATIVE ескере_отырып=in-view-of , | S3 дала_гүлдері=wildflower+PLURAL | V3 жайқалып=flourish өсетін=grow+PARTICIPLE | O2 шалғын=meadow | V2 жасауды=create+INFINITIVE | V ұсынамын=suggest+i>recommend .
      clauses: 2=O 3=in-O2
    story.3:
      say: M қаржылық=financial шектеулерге=constraint+PLURAL+DATIVE байланысты=owing-to | S қала=town | R ара=bee ең=most көп=many жиналатын=gather+PARTICIPLE баққа=garden+for | O жүлде=prize ғана=only:ғана | V ұсына=offer | Vb алды=can:алу+PAST .
    story.4:
      say: T қырық=forty бақты=garden+ACCUSATIVE жүйелі=methodical тексеруден=inspection+ABLATIVE кейін=after | S қазылар=judge-contest+PLURAL | O өз=own>their шешімін=decision+ACCUSATIVE | V жариялады=announce:жариялау+PAST .
    story.5:
      say: "S жеңімпаз=winner | C Омар=omar | V болды=be+PAST : | S2 ол=he | T2 сәуірден=april+ABLATIVE бері=since | O3 шөбін=grass+his+ACCUSATIVE | V3 шабуды=cut:шабу+INFINITIVE | X2 жай_ғана=simply | V2 ұмытып=forget кеткен=AUXILIARY еді=PAST_PERFECT ."
      clauses: 2=main 3=O2
  questions:
    - Қала неге шалғын жасамады? | Ақшасы жетпеді. | Жері жетпеді. | Есепке күмәнданды.
    - Омар неліктен жеңді? | Шөбін шаппаған еді. | Раушан еккен еді. | Ара сатып алған еді.

careful-claims:
  title: Байыпты пікір
  patterns:
    tendencies-and-appearances:
      name: Бейімділік пен әсерді сипаттау
      shape:
        - S V+уға бейім
        - S V+атын сияқты
      notes: tendency-with(бейім) seeming-with(сияқты)
      forms:
        - сену → сенуге бейіммін
        - жеңілдету → жеңілдететін сияқты
        - шегу → шегіп жатады
    partial-denial:
      name: Ойдың бір бөлігін ғана терістеу
      shape:
        - S әрқашан C бола бермейді
        - бәрі бірдей C емес
      notes: partial-denial-with(бола_бермейді) partial-denial-with(бәрі_бірдей_…_емес)
      forms:
        - болады → бола бермейді
        - сенімді → толық сенімді емес
  sentences:
    tendencies-and-appearances.1:
      say: O2 жұмысты=job+ACCUSATIVE | V2 отырып_істейтін=sedentary | S адамдар=people | T көбіне=generally>tend@tendency-with(көбіне) | M арқа=back-body ауруынан=pain:ауру+ABLATIVE және=and шаршаудан=fatigue+ABLATIVE | V зардап_шегеді=suffer .
      clauses: 2=in-S
      also:
        - (T O2 V2 S M / O2 V2 S M T) V
        - жұмысты отырып істейтін адамдар көбіне шаршаудан және арқа ауруынан зардап шегеді.
    tendencies-and-appearances.2:
      say: S жаңа=new дәрі=medicine | O2 ауыр=serious:ауыр жанама_әсер=side-effect | V2 тудырмай=provoke+without>cause+without , | O ауырсынуды=pain+ACCUSATIVE | V жеңілдететін=alleviate+PARTICIPLE | Vb сияқты=seem:сияқты@seeming-with(сияқты) .
      also:
        - S O O2 V2 V Vb
        - O2 V2 , S O V Vb
      not: жеңілдететін сияқты > жеңілдетіп сияқты @verb-form-before(сияқты,PARTICIPLE) / сияқты жеңілдететін @word-before-word(жеңілдететін,сияқты) / жеңілдететін сияқтымын @verb-agrees
    tendencies-and-appearances.3:
      say: M2 тез=quickly | V2 шешім_қабылдау=decide:шешім_қабылдау | V2b керек=must болғанда=be+when-link , | S [ мен=i ] | O3 ішкі_түйсігіме=intuition+my+DATIVE | V3 сенуге=trust+INFINITIVE+DATIVE | C бейіммін=prone+i>tend@tendency-with(бейім) .
      also:
        - S M2 V2 V2b O3 V3 C
        - тез шешім қабылдау керек болғанда, мен ішкі түйсігіме сенемін.
        - мен тез шешім қабылдау керек болғанда ішкі түйсігіме сенемін.
      not: сенуге > сенемін / сенуді / сенуден @verb-takes-case(бейім,DATIVE)
    tendencies-and-appearances.4:
      say: P бұл=this картинада=painting+in | P2 егістіктен=field+from | V2 қайтып=return:қайту келе=come жатқан=PROGRESSIVE+PARTICIPLE | S шаруа=peasant отбасы=family | V бейнеленген=portray+PASSIVE+PARTICIPLE | Vb сияқты=seem:сияқты@seeming-with(сияқты) .
      clauses: 2=in-S
      also: P2 V2 S P V Vb
      not: бейнеленген сияқты > бейнеленіп сияқты @verb-form-before(сияқты,PARTICIPLE) / сияқты бейнеленген @word-before-word(бейнеленген,сияқты) / бейнеленген сияқтымыз @verb-agrees
    tendencies-and-appearances.5:
      say: S2 сабақ=lesson | C2 ұзақ=long әрі=and:әрі бірсарынды=monotonous | V2 болғанда=be+when-link , | S студенттер=student+PLURAL | V3 қиялға_берілуге=daydream+INFINITIVE+DATIVE | M көбірек=more | C бейім=prone>likely@tendency-with(бейім) .
      also:
        - (S S2-C2-V2) (V3 M) C
        - сабақ бірсарынды әрі ұзақ болғанда, студенттер қиялға берілуге көбірек бейім.
    partial-denial.1:
      say: S қымбат=expensive материалдар=material+PLURAL | T [ әрқашан=always>necessarily ] | M арзандарынан=cheap+than | C берік=durable | V бола=be | Vb бермейді=AUXILIARY+not@partial-denial-with(бола_бермейді) .
      also: (S M T / T S M) C V Vb
      not: бола бермейді > болады бермейді / болу бермейді @verb-form-before(бермейді,CONVERB) / бермейді бола @helper-after-verb
    partial-denial.2:
      say: S [ мен=i ] | C циник=cynical | X емеспін=not+i@partial-denial-with(емеспін_…_тек) , | E2 маған=i+DATIVE | X2 тек=only>simply | S2 нанымды=credible дәлел=evidence | V2 керек=need .
      clauses: 2=main
      also: S C X , X2 E2 S2 V2
    partial-denial.3:
      say: S2 компания=company | M2 заңды_түрде=legally | V2 істей=do алатын=can:алу+PARTICIPLE | S нәрсенің=thing+GENITIVE бәрі=everything [ бірдей=same@partial-denial-with(бәрі_бірдей_…_емес) ] | C әдепке_сай=ethical | X емес=not .
      clauses: 2=in-S
      also: M2 S2 V2 S C X
      not: әдепке_сай емес > емес әдепке_сай @negation-after-denied / әдепке_сай жоқ @negation-with(емес) / әдепке_сай емеспіз @word-agrees-with(емес,бәрі)
    partial-denial.4:
      say: S [ біз=we ] | S2 артықшылықтары=advantage+PLURAL | M2 кемшіліктерінен=drawback+PLURAL+than | V2 басым=outweigh екеніне=be+that-clause | M толық=entirely@partial-denial-with(толық_…_емес) | C@complement-after-subject сенімді=convinced | X емеспіз=not+we .
      clauses: 2=O
      also: (S (S2 M2)-V2) M C X
    partial-denial.5:
      say: S ең=most білімді=knowledgeable сарапшылар=expert+PLURAL | T әрқашан=always | C [ ең=most ] үздік=good:үздік мұғалім=teacher | V бола=be | Vb бермейді=AUXILIARY+not@partial-denial-with(бола_бермейді) .
      also: T S C V Vb
      not: бола бермейді > болады бермейді / болу бермейді @verb-form-before(бермейді,CONVERB) / бола бермейміз @verb-agrees
    story.1:
      say: S Лео=leo | V2 қобалжып=apprehensive:қобалжу+CONVERB , | R Сарадан=sara+ABLATIVE | O романының=novel+his+GENITIVE бірінші=first тарауы=chapter туралы=about ашық=candid пікірін=opinion+ACCUSATIVE | V сұрады=ask-request:сұрау+PAST .
    story.2:
      say: S2 тарау=chapter | C2 нашар=bad | V демеймін=say:деу+not+i>be+not , | L3 бірақ=but | S3 бас_кейіпкерің=heroine+your | T3 көбіне=generally>tend | M3 сұмдық=terribly кекесінді=sarcastic | V3 сөйлейді=speak>be .
      clauses: 2=O 3=main
    story.3:
      say: O мұны=this+ACCUSATIVE>that | C кемшілік=flaw | V дей=say:деу>be беруге=AUXILIARY>necessarily | Vb болмайды=may-allowed+not , | L2 өйткені=because | S2 ол=she | T2 күн=day сайын=every:сайын | O2 адам=person өмірін=life+ACCUSATIVE де=also:де | V2 құтқарады=save .
    story.4:
      say: S Сара=sara | O2 оқуын=read+VERBAL_NOUN | V2 жалғастырып=continue+CONVERB , | E3 бас_кейіпкердің=heroine+GENITIVE | S3 гитара=guitar тартатын=play-music:тарту ұмытшақ=forgetful күйеуі=husband | V3 бар=exist>have екенін=that-clause:екенін | V білді=know+PAST>discover .
      clauses: 3=O
    story.5:
      say: X ойлап_қарасам=on-reflection , | S ол=she | C шыдамы=patience шексіз=immense , өте=very аңғарымпаз=perceptive әйел=woman | V сияқты=seem:сияқты .
  questions:
    - Сара басында нені сынайды? | Бас кейіпкердің кекесінін. | Оқиғаның баяулығын. | Ұзақ суреттеулерді.
    - Сара неге пікірін өзгертеді? | Кейіпкерден өзін таниды. | Лео тарауды қайта жазады. | Омар кітапты мақтайды.

negotiating:
  title: Келіссөз
  patterns:
    setting-terms:
      name: Келісімнің шартын қою
      shape:
        - … деген шартпен S V
        - S V+ған жағдайда S V
      notes: provided-with(деген_шартпен) provided-with(-ған_жағдайда)
      forms:
        - жөндейсіз → жөндейсіз деген шартпен
        - сақтау → сақтаған жағдайда
    taking-precautions:
      name: Алдын ала сақтану
      shape:
        - S V+ар деп , S V
        - S V , әйтпесе S V
      notes: in-case-with(-ар_деп) otherwise-with(әйтпесе)
      forms:
        - керек болу → керек болар деп
        - айну → айнып қалса
  sentences:
    setting-terms.1:
      say: O2 су_құбырын=plumbing+ACCUSATIVE | V2 жөндейсіз=repair+you | L2 деген_шартпен=on-condition-that@provided-with(деген_шартпен) | S [ біз=we ] | O келісімшартқа=contract+DATIVE | V қол_қоямыз=sign+we .
      also: (O2-V2-L2 S O) V
      not: жөндейсіз деген_шартпен > деген_шартпен жөндейсіз @linker-last / жөндейсіз шартпен / жөндейсіз деп_шартпен @fixed-expression(деген_шартпен)
    setting-terms.2:
      say: R2 менеджерге=manager+to | T2 алдын_ала=beforehand | V2 айтсаң=tell+if+you | L2 [ ғана=only:ғана>provided-that@provided-with(-саң_ғана) ] , | S [ мен=i ] | M сенімен=you+with | O ауысымымды=shift+my+ACCUSATIVE | V айырбастаймын=swap+i .
      also: (S (R2 T2)-V2-L2 (M O)) V
    setting-terms.3:
      say: S келушілер=visitor+PLURAL | O2 қауіпсіздік=safety ережелерін=rule+PLURAL+ACCUSATIVE | V2 сақтаған=comply+PARTICIPLE | L2 жағдайда=provided-that>on-condition-that@provided-with(-ған_жағдайда) | P зертханаға=laboratory+to | V кіре=enter | Vb алады=can:алу>may-allowed .
      also: (S O2-V2-L2 P) V Vb
      not: сақтаған > сақтайды / сақта / сақтады @verb-form-before(жағдайда,PARTICIPLE)
    setting-terms.4:
      say: S [ ол=she ] | O үйін=house+her+ACCUSATIVE | C2 кітапхана=library | V2 болсын=become+JUSSIVE | L2 деген_шартпен=on-condition-that@provided-with(деген_шартпен) | R қалаға=town+to | V мұраға_қалдырды=bequeath+PAST .
      also: (S (O C2-V2-L2 R) / C2 V2 L2 S (O R)) V
    setting-terms.5:
      say: S2 тәжірибелі=experienced инженер=engineer | V2 қадағалаған=oversee+PARTICIPLE | L2 жағдайда=provided-that@provided-with(-ған_жағдайда) , | S банк=bank | O жобаны=project+ACCUSATIVE | V қаржыландырады=finance-verb .
      also:
        - (S2-V2-L2 S O) V
        - S2 O V2 L2 , S V
      not: қадағалаған жағдайда > қадағалайды жағдайда / қадағалап жағдайда @verb-form-before(жағдайда,PARTICIPLE) / жағдайда қадағалаған @linker-last
    taking-precautions.1:
      say: S2 мердігер=contractor | V2 айнып=change-mind қалса=AUXILIARY+if , | V3 керек=need>in-case болар=be+PRESUMPTIVE>in-case | L3 деп=QUOTATIVE>in-case@in-case-with(-ар_деп) | O келісімнің=agreement+GENITIVE көшірмесін=copy+ACCUSATIVE | V сақтап=keep қойыңыз=AUXILIARY+IMPERATIVE+POLITE .
      clauses: 2=under-3
      also:
        - O S2 V2 V3 L3 V
        - S2 V2 , O V3 L3 V
        - (S2-V2-L3 O) V ~V3
        - O V , S2 V2 , V3 ~L3
    taking-precautions.2:
      say: S [ біз=we ] | O броньды=booking+ACCUSATIVE | T бүгін=today | V растауымыз=confirm+we | Vb керек=must , | L2 әйтпесе=otherwise@otherwise-with(әйтпесе) | O2 кепілақымыздан=deposit+our+ABLATIVE | V2 айырыламыз=forfeit+we .
      clauses: 2=main
      also: (S O T) V Vb , L2 O2 V2
      not: әйтпесе > әлде / үшін / сайын @otherwise-with(әйтпесе)
    taking-precautions.3:
      say: E2 клиенттердің=client+PLURAL+GENITIVE | O2 түстерді=color+PLURAL+ACCUSATIVE | V2 салыстырғысы=compare+OPTATIVE | V2b келер=come+PRESUMPTIVE>want | L2 деп=QUOTATIVE>in-case@in-case-with(-ер_деп) , | S [ мен=i ] | O бірнеше=a-few үлгі=sample | V әкелдім=bring+PAST+i .
      also:
        - (S (E2 O2)-V2-V2b-L2) O V
        - S O V , E2 O2 V2 V2b L2
      not: келер деп > деп келер @linker-last / келу деп / келіп деп @in-case-with(-ер_деп)
    taking-precautions.4:
      say: S [ сен=you ] | P бұл=this базарда=market+at | V саудаласуың=haggle+you | Vb керек=must , | L2 әйтпесе=otherwise@otherwise-with(әйтпесе) | M2 екі_есе=twice:екі_есе көп=much | V2 төлейсің=pay+you .
      clauses: 2=main
      also:
        - P S V Vb , L2 M2 V2
        - P V Vb , L2 S M2 V2
      not: әйтпесе > әлде / үшін / сайын @otherwise-with(әйтпесе)
    taking-precautions.5:
      say: O талаптарыңызды=requirement+PLURAL+your | M анық=clearly | V тұжырымдаңыздаршы=formulate+IMPERATIVE+please , | L2 әйтпесе=otherwise@otherwise-with(әйтпесе) | T2 әу_бастан=outset+from | S2 түсініспеушілік=misunderstanding | V2 туындайды=arise>exist .
      clauses: 2=main
      also: (O M) V , L2 (T2 S2) V2
    story.1:
      say: E Мияның=mia+GENITIVE | O Силва_мырзаның=mr-silva+GENITIVE бос=empty шеберханасын=workshop+ACCUSATIVE | V жалға_алғысы=rent-verb+OPTATIVE | Vb келді=come+PAST>want , | L2 бірақ=but | S3 бағасы=price | C3 удай_қымбат=prohibitive | V3 болар=be+PRESUMPTIVE | L3 деп=QUOTATIVE | V2 қорықты=fear-verb+PAST .
      clauses: 2=main 3=O2
    story.2:
      say: M2 онымен=he+with | V2 саудаласуға=haggle | V2b тура_келер=must:тура_келу+PRESUMPTIVE | L2 деп=QUOTATIVE>in-case , | S ол=she | O егжей-тегжейлі=detailed>elaborate сөз=speech | V дайындады=prepare+PAST .
    story.3:
      say: T2 жексенбі=sunday сайын=every:сайын | M2 менімен=i+with | O2 шай=tea | V2 ішесіз=drink+you | L2 деген_шартпен=on-condition-that | O оны=it+ACCUSATIVE | M тегін=for-free | V пайдалана=use | Vb аласыз=can:алу+you>may-allowed .
    story.4:
      say: O2 тортты=cake+ACCUSATIVE | S2 менің=i+GENITIVE | V2 әкелуіме=bring+i+DATIVE | V рұқсат_етуіңіз=let+you | Vb керек=must , | L3 әйтпесе=otherwise | O3 ұсынысыңызды=offer-noun+your | V3 қабылдай=accept | V3b алмаймын=can:алу+not+i .
      clauses: 2=O 3=main
    story.5:
      say: S олардың=their жексенбілік=sunday шайы=tea | S2 Мия=mia | T2 ешқашан=never | V2 кешікпейтін=late:кешігу+not+PARTICIPLE | C жалғыз=only-adj кездесуге=appointment:кездесу+DATIVE | V айналды=become:айналу+PAST .
      clauses: 2=in-C
  questions:
    - Силва мырза есесіне не қалайды? | Жексенбі сайын бірге отыруды. | Бақта көмектесуді. | Аздаған жалдау ақысын.
    - Мия нені талап етеді? | Тортты өзі әкелуді. | Қабырғаларды сырлауды. | Келісімшартқа қол қоюды.

drama:
  title: Шиеленіс
  patterns:
    instant-succession:
      name: Іле-шала болған оқиға
      shape:
        - S V+ғаны сол еді , S V
        - S V+ар V+мастан , S V
      notes: as-soon-as-with(-ғаны_сол_еді) as-soon-as-with(-ар-мастан)
      forms:
        - ашу → ашқаным сол еді
        - міну → мінгеніміз сол еді
        - қою → қояр-қоймастан
    not-until-then:
      name: Істің кеш болғанын баса айту
      shape:
        - S V+ғаннан кейін ғана S V
        - S V+ғанда ғана S V
      notes: only-after-with(ғана) particle-after-focus(ғана) until-with(-майынша)
      forms:
        - төлегеннен кейін ғана
        - жеткенде ғана
        - жылынбайынша өнбейді
  sentences:
    instant-succession.1:
      say: S2 [ біз=we ] | P2 каноэге=canoe+into | V2 мінгеніміз=climb:міну+we | L2 сол_еді=no-sooner@as-soon-as-with(сол_еді) , | S [ ол=it ] | V бата=sink-verb | Vb бастады=begin+PAST .
      also: P2 S2 V2 L2 , S V Vb
      not: мінгеніміз > міндік / мініп / мінеміз @verb-form-before(сол_еді,PARTICIPLE)
    instant-succession.2:
      say: S2 дауыл=storm | P2 қалаға=town+to | V2 жеткені=reach+PARTICIPLE | L2 сол_еді=no-sooner@as-soon-as-with(сол_еді) , | S шамдар=light-lamp+PLURAL | V жыпылықтай=flicker | Vb бастады=begin+PAST .
      also: P2 S2 V2 L2 , S V Vb
      not: жеткені сол_еді > жетті сол_еді / жетіп сол_еді @verb-form-before(сол_еді,PARTICIPLE) / сол_еді жеткені @linker-last
    instant-succession.3:
      say: O2 қақпаны=gate+ACCUSATIVE | V2 ашқаным=open+i | L2 сол_еді=no-sooner>hardly@as-soon-as-with(сол_еді) , | S долы=ferocious қаз=goose | O маған=i+DATIVE | V тап_берді=attack+PAST .
      also: O2 V2 L2 , O S V
      not: ашқаным > аштым / ашып / ашамын @verb-form-before(сол_еді,PARTICIPLE)
    instant-succession.4:
      say: S2 [ олар=they ] | O2 акцияларды=share-stock+PLURAL+ACCUSATIVE | V2 сатып_алғаны=buy+PARTICIPLE | L2 сол_еді=no-sooner@as-soon-as-with(сол_еді) , | S бағасы=price | V құлдырап=plummet кетті=AUXILIARY+PAST .
      also: O2 S2 V2 L2 , S V
    instant-succession.5:
      say: S2 Том=tom | O2 балықты=fish+ACCUSATIVE | P2 үстелге=table+on | V2 қояр-қоймастан=put+barely@as-soon-as-with(қояр-қоймастан) , | S мысық=cat | O [ оны=it+ACCUSATIVE ] | V бас_салды=pounce+PAST .
      also: (S2 O2 P2) V2 , (S O) V
    not-until-then.1:
      say: V2 төлегеннен=pay+ABLATIVE | L2 кейін=after ғана=only:ғана@only-after-with(ғана) | S [ мен=i ] | C3 қандай=how:қандай аңғал=naive | V3 болғанымды=be+i+that-clause | V түсіндім=realize+PAST+i .
      clauses: 3=O
      also: (V2-L2 S C3-V3) V
      not: кейін ғана > ғана кейін @word-before-word(кейін,ғана) / кейін қана @form-by-previous-sound(ғана) / кейін жалғыз @word-for-this-sense(ғана,жалғыз)
    not-until-then.2:
      say: S2 тұман=fog | V2 сейілгенде=clear-disperse+when-link | L2 ғана=only:ғана>until@only-after-with(ғана) | S [ біз=we ] | O қамалдың=castle+GENITIVE сұлбасын=silhouette+ACCUSATIVE | V көрдік=see+PAST+we .
      also: (S2-V2-L2 S O) V
      not: сейілгенде ғана > сейілгенде қана @form-by-previous-sound(ғана) / сейілді ғана / сейілу ғана @only-after-with(-генде_ғана)
    not-until-then.3:
      say: T ұзақ=long тергеуден=investigation+ABLATIVE кейін=after ғана=only:ғана@only-after-with(ғана) | S директор=director | O2 пара=bribe | V2 алғанын=take+that-clause | V мойындады=admit+PAST .
      clauses: 2=O
      also: (S T O2-V2) V
    not-until-then.4:
      say: S2 топырақ=soil | M2 жеткілікті=enough | V2 жылынбайынша=warm:жылыну+until@until-with(-байынша) , | S бұл=this тұқымдар=seed+PLURAL | V өнбейді=sprout+not .
      also: S S2 M2 V2 V
    not-until-then.5:
      say: S [ сендер=you-plural ] | P2 шыңға=summit+to | V2 жеткенде=reach+when-link | L2 ғана=only:ғана@only-after-with(ғана) | O бүкіл=whole көріністі=panorama+ACCUSATIVE | V көресіңдер=see+you-plural .
      also: (S P2-V2-L2 O) V
      not: жеткенде ғана > жеткенде қана @form-by-previous-sound(ғана) / жетесіңдер ғана / жету ғана @only-after-with(-кенде_ғана)
    story.1:
      say: S2 Лео=leo | P2 көпірге=bridge+to | V2 жеткені=reach+PARTICIPLE | L2 сол_еді=no-sooner , | P өзеннен=river+from | O кішкентай=small қолды=hand+ACCUSATIVE | V көрді=see+PAST .
    story.2:
      say: S ол=he | M2 ойланбастан=instinctively | P2 мұздай=icy суға=water+into | V2 сүңгіп=plunge+CONVERB , | O ағыспен=current-water+with | M жанталаса=fiercely | V алысты=fight+PAST .
    story.3:
      say: P2 кері=back | V2 жүзіп=swim келгеннен=come+ABLATIVE | L2 кейін=after ғана=only:ғана | S ол=he | O3 үлкен=big>large қуыршақты=doll+ACCUSATIVE | V3 құтқарғанын=rescue+that-clause | V байқады=notice+PAST .
      clauses: 3=O
    story.4:
      say: S2 Сараның=sara+GENITIVE кішкентай=small қызы=daughter | M2 жылап=cry>tear , | P2 оған=he+DATIVE қарай=toward | V2 жүгіріп=run келгенше=come+until , | S бұл=this жағдай=situation | C күлкілі=ludicrous | V көрінді=seem+PAST .
    story.5:
      say: S ол=she | O сол=that:сол қуыршақты=doll+ACCUSATIVE | T күні=day бойы=throughout>all | V іздеді=search+PAST , | L2 сондықтан=so | S2 сен=you | T2 енді=now:енді | C2 оның=her батырысың=hero-brave+you>hero .
      clauses: 2=main
  questions:
    - Лео өзеннен нені алып шықты? | Қуыршақты. | Баланы. | Итті.
    - Бұған бәрінен қатты кім қуанды? | Сараның қызы. | Томның қарындасы. | Мияның бастығы.

likeness:
  title: Ұқсастық
  patterns:
    imagined-likeness:
      name: Ойдағы нәрсеге ұқсату
      shape: S бейне бір V+ғандай V
      notes: as-if-with(-ғандай) as-if-with(бейне_бір)
      forms:
        - білу → білгендей
        - айту → айтқандай
        - бағынышты → бағыныштысындай
    drawing-a-parallel:
      name: Ұқсастықты көрсету
      shape:
        - S қалай V+са , S да солай V
        - S V+атыны сияқты , S да V
      notes: just-as-with(қалай_…_солай) fixed-pair(қалай,солай) just-as-with(сияқты)
      forms:
        - қалай үйренсем, солай үйренесіз
        - қандай керек болса, сондай керек
  sentences:
    imagined-likeness.1:
      say: S [ ол=he ] | R әріптестерімен=colleague+PLURAL+his+with | M [ бейне_бір=as-if ] қол_астындағы=subordinate:қол_астындағы адамдары=people+his сияқты=like-similar>as-if@as-if-with(сияқты) | V сөйлеседі=talk .
      also:
        - R S M V
        - S M R V
    imagined-likeness.2:
      say: S [ ол=she ] | L2 [ бейне_бір=as-if ] | O2 жауапты=answer-noun+ACCUSATIVE | T2 басынан=beginning+from | V2 білгендей=know+as-if@as-if-with(-гендей) | M масаттана=smugly | V жымиды=smile+PAST .
      also:
        - (S (L2 O2 T2)-V2) M V
        - S M V , L2 (O2 T2) V2
      not: білгендей > білгендай @vowel-harmony / білу / білдідей @as-if-with(-гендей)
    imagined-likeness.3:
      say: S [ сен=you ] | O маған=i+at | M неге=why | O2 орынсыз=insensitive бірдеңе=something | V2 айтып=say қойғандай=AUXILIARY+as-if@as-if-with(-ғандай) | V қарап=look | Vb тұрсың=AUXILIARY+PROGRESSIVE+you ?
      also:
        - (S O M O2-V2) V Vb
        - (S O M) V Vb , O2 V2
    imagined-likeness.4:
      say: S ескі=old кір_жуғыш_машина=washing-machine | L2 [ бейне_бір=as-if ] | P2 асүйден=kitchen+through | S2 пойыз=train | V2 өтіп=pass жатқандай=PROGRESSIVE+as-if@as-if-with(-қандай) | V гүрілдейді=rumble .
      also:
        - (S L2-(P2 S2)-V2) V
        - S V , L2 (P2 S2) V2
      not: жатқандай > жатқандей @vowel-harmony / жату / жаттыдай @as-if-with(-қандай)
    imagined-likeness.5:
      say: S [ біз=we ] | O суды=water+ACCUSATIVE | S2 ғаламшарымыздың=planet+our+GENITIVE ресурстары=resource+PLURAL | V2 таусылмайтындай=end-verb:таусылу+not+as-if>limitless+as-if@as-if-with(-йтындай) | V пайдаланамыз=use+we .
      also:
        - (S O S2-V2) V
        - S O V , S2 V2
      not: таусылмайтындай > таусылмайтындей @vowel-harmony / таусылмау / таусылмайды @as-if-with(-йтындай)
    drawing-a-parallel.1:
      say: E2 желаяққа=runner+DATIVE | S2 төзімділік=stamina | M2 қандай=how:қандай>just-as | V2 керек=need болса=be+CONDITIONAL , | E жазушыға=writer+DATIVE | S шыдам=patience [ да=also ] | M сондай=thus:сондай@just-as-with(қандай_…_сондай) | V керек=need .
      also:
        - желаяққа төзімділік қандай керек болса, жазушыға да шыдам сондай керек.
        - S2 E2 M2 V2 , S E M V
        - E2 (S2 M2) V2 , E (S M) V
        - желаяққа қандай төзімділік керек болса, жазушыға да сондай шыдам керек.
        - желаяққа төзімділік қандай керек болса, жазушыға да сондай шыдам керек.
      not: болса > болады / болу / болып @verb-form-after(қандай,CONDITIONAL)
    drawing-a-parallel.2:
      say: S2 ән=song | O2 естеліктерді=memory-recollection+PLURAL+ACCUSATIVE | M2 қалай=how>just-as | V2 оятса=evoke+CONDITIONAL , | S таныс=familiar иіс=smell-noun [ те=also:те ] | M солай=thus@just-as-with(қалай_…_солай) | V оята=evoke | Vb алады=can:алу .
      also: (S2 O2 M2) V2 , S M V Vb
    drawing-a-parallel.3:
      say: S2 паразиттер=parasite+PLURAL | O2 ағашты=tree+ACCUSATIVE | M2 қалай=how>just-as | V2 әлсіретсе=weaken+CONDITIONAL , | S өтірік=deceit [ те=also:те ] | O достықты=friendship+ACCUSATIVE | M солай=thus@just-as-with(қалай_…_солай) | V әлсіретеді=weaken .
      also: (S2 O2 M2) V2 , (S O M) V
      not: әлсіретсе > әлсіретеді / әлсірету / әлсіретіп @verb-form-after(қалай,CONDITIONAL)
    drawing-a-parallel.4:
      say: S2 [ мен=i ] | M2b ізашарымнан=predecessor+my+from | M2 қалай=how>just-as | V2 үйренсем=learn+CONDITIONAL+i , | S сіз=you:сіз [ де=also:де ] | Mb менен=i+from | M солай=thus@just-as-with(қалай_…_солай) | V үйренесіз=learn+you .
      also:
        - S2 (M2b M2) V2 , (S Mb M) V
        - M2b S2 M2 V2 , (S Mb M) V
      not: үйренсем > үйрендім / үйрену @verb-form-after(қалай,CONDITIONAL) / үйренсе @verb-agrees
    drawing-a-parallel.5:
      say: S2 өсімдіктер=plant+PLURAL | O2 жарыққа=light+DATIVE | V2 сүйенетіні=rely+PARTICIPLE | L2 сияқты=just-as@just-as-with(сияқты) , | S балалар=child+PLURAL [ да=also ] | M демеу=reassurance іздеп=look-for>for | O ата-анасына=parent+their+DATIVE | V сүйенеді=rely .
      also: ((S2 O2)-V2-L2 S) (M O) V
    story.1:
      say: S Томның=tom+GENITIVE жаңа=new шәкірті=apprentice | O күйіп=burn-intransitive>burn кеткен=AUXILIARY тұздығына=sauce+her+DATIVE | S2 ақырзаман=world+end | V2 болғандай=happen+as-if>end-verb+as-if | V қадала_қарады=stare+PAST .
    story.2:
      say: S2 бала=child | O2 жүруді=walk:жүру+ACCUSATIVE | M2 құлай=fall жүріп=AUXILIARY>by | V2 үйренетіні=learn+PARTICIPLE | L2 сияқты=just-as , | S аспаз=cook-noun да=also | M қателері=mistake+PLURAL арқылы=through | V үйренеді=learn .
    story.3:
      say: S ол=he | O қап-қара=black+completely табаны=frying-pan+ACCUSATIVE | M2 қымбат=precious асыл_тастай=gem+as-if | V2 ұстап=hold+CONVERB , | V алып_шықты=take-out+PAST .
    story.4:
      say: O мұны=this+ACCUSATIVE | T аспаз=cook-noun болған=be>as алғашқы=first:алғашқы күнімде=day+my+on | V күйдіргенмін=burn+PAST+i , | E2 өрт_сөндірушілерге=firefighter+PLURAL+DATIVE | T2 екі_рет=twice | V2 келуге=come | V2b тура_келді=must:тура_келу+PAST .
      clauses: 2=main
    story.5:
      say: S қыз=woman:қыз>she | V2 күліп=laugh+CONVERB , | M қайта=again | V бастады=begin+PAST , | L3 ал=and:ал | T3 қазір=now | P3 плитаның=stove+GENITIVE үстінде=over:үстінде | S3 екі=two қара=black таба=frying-pan | V3 ілулі=hang тұр=AUXILIARY .
      clauses: 3=main
  questions:
    - Шәкірттің көңілі неге түсті? | Тұздықты күйдіріп алды. | Тәрелке сындырып алды. | Том оған айқайлады.
    - Ескі табаны кім бүлдірген еді? | Том. | Омар. | Нина.

degrees:
  title: Дәрежелер
  patterns:
    even-less-likely:
      name: Одан да екіталай нәрсені жоққа шығару
      shape:
        - O түгіл , O да V+майды
        - V+у былай тұрсын , O да V+майды
      notes: let-alone-with(түгіл) let-alone-with(былай_тұрсын)
      forms:
        - үй түгіл, пәтер де жоқ
        - жүгіру былай тұрсын, жүре де алмайды
    correcting-an-impression:
      name: Қате әсерді түзету
      shape:
        - V+у былай тұрсын , S қайта V
        - S C+дан гөрі C
      notes: far-from-with(былай_тұрсын) not-so-much-with(гөрі)
      forms:
        - үнемдеу былай тұрсын, қайта қиындатады
        - сәттіліктен гөрі еңбектен
  sentences:
    even-less-likely.1:
      say: S Омар=omar | O2 күрделі=elaborate кешкі_ас=dinner | V2 дайындау=prepare+INFINITIVE | L2 түгіл=let-alone@let-alone-with(түгіл) , | O жұмыртқаны=egg+ACCUSATIVE [ да=even:да ] | M әрең=barely | V пісіреді=boil:пісіру .
      also: O2 V2 L2 , S O M V
      not: дайындау түгіл > түгіл дайындау @linker-last / дайындайды түгіл / дайындаса түгіл @verb-form-before(түгіл,INFINITIVE)
    even-less-likely.2:
      say: O2 бүкіл=whole сценарийді=screenplay+ACCUSATIVE түгіл=let-alone@let-alone-with(түгіл) , | O2b қысқаша_мазмұнын=synopsis+ACCUSATIVE | V2 оқуға=read+INFINITIVE+DATIVE [ да=even:да ] | S уақытым=time+my | V жоқ=have+not .
      also: бүкіл сценарийді түгіл, қысқаша мазмұнын да оқуға уақытым жоқ.
    even-less-likely.3:
      say: O жағалаудағы=waterfront+on үй=house түгіл=let-alone@let-alone-with(түгіл) , | Ob қала_шетіндегі=suburban пәтерге=apartment+DATIVE [ де=even:де ] | V шамамыз_келмейді=afford+not+we .
      not: үй түгіл > түгіл үй @word-after-noun(түгіл) / үй сайын / үй туралы @let-alone-with(түгіл)
    even-less-likely.4:
      say: S әуесқой=amateur түгіл=let-alone@let-alone-with(түгіл) , | Sb кәсіби_маман=professional-noun да=even:да | M мұндай=such дәлдікпен=precision+with | V жұмыс_істей=work | Vb алмас=can:алу+not еді=AUXILIARY .
      also: M S , Sb V Vb
      not: әуесқой түгіл > түгіл әуесқой @word-after-noun(түгіл) / әуесқойға түгіл / әуесқойды түгіл @subject-case(NOMINATIVE)
    even-less-likely.5:
      say: S [ ол=he ] | M2 кешірілмес=inexcusable қылығы=behavior:қылық үшін=for | V2 кешірім_сұрау=apologize+INFINITIVE | L2 былай_тұрсын=let-alone:былай_тұрсын@let-alone-with(былай_тұрсын) , | T ешқашан=never | O өкініш=remorse [ те=even:те ] | V білдірмеді=express+not+PAST>show .
      also:
        - M2 V2 L2 , S T O V
        - S V2 L2 , (M2 T) O V
    correcting-an-impression.1:
      say: S ауыл_тұрғындары=villager+PLURAL | V2 жауығу=hostile:жауығу+INFINITIVE | L2 былай_тұрсын=far-from@far-from-with(былай_тұрсын) , | L [ қайта=but-rather:қайта ] | O бізді=we+ACCUSATIVE | P дастарқанға=table:дастарқан+to>meal+share | V шақырды=invite+PAST .
      also: (S V2 L2 , (L O P) / V2 L2 , (S L O) P) V
    correcting-an-impression.2:
      say: S бұл=this жүзіктің=ring+GENITIVE құндылығы=value | M бағасынан=price+ABLATIVE>financial гөрі=than:гөрі@not-so-much-with(гөрі) | C естелігінде=memory-recollection+in>sentimental .
      also: M S C
      not: бағасынан > бағасы / бағасына / бағасын @postposition-takes-case(гөрі,ABLATIVE)
    correcting-an-impression.3:
      say: S бұл=this бюрократиялық=bureaucratic рәсімдер=procedure+PLURAL | O2 уақыт=time | V2 үнемдеу=save-economize+INFINITIVE | L2 былай_тұрсын=far-from@far-from-with(былай_тұрсын) , | L [ қайта=but-rather:қайта ] | O жұмысымызды=work-noun+our+ACCUSATIVE | M әбден=enormously | V қиындатады=complicate .
      also:
        - (S O2 V2 L2 , O L / O2 V2 L2 , (S L) O) M V
        - S O2 V2 L2 , L M O V
      not: үнемдеу былай_тұрсын > былай_тұрсын үнемдеу @linker-last / үнемдейді былай_тұрсын / үнемдеп былай_тұрсын @verb-form-before(былай_тұрсын,INFINITIVE)
    correcting-an-impression.4:
      say: S [ оның=her ] жетістігі=success+her | M сәттіліктен=luck+ABLATIVE гөрі=than:гөрі@not-so-much-with(гөрі) | C адал=conscientious еңбектің=work-noun:еңбек+GENITIVE жемісі=fruit>come .
      also: M S C
      not: сәттіліктен гөрі > гөрі сәттіліктен @word-after-noun(гөрі) / сәттілік гөрі / сәттілікке гөрі @postposition-takes-case(гөрі,ABLATIVE)
    correcting-an-impression.5:
      say: S кітабыңыз=book+your | C2 үстірт=superficial | V2 болу=be+INFINITIVE | L2 былай_тұрсын=far-from@far-from-with(былай_тұрсын) , | L [ қайта=but-rather:қайта ] | O әділетсіздік=injustice туралы=about терең=profound мәселелер=matter+PLURAL>question | V көтереді=raise-question .
      also: C2 V2 L2 , (S L) O V
    story.1:
      say: T алғашқы=first:алғашқы ашық=public дәрісінің=lecture+her+GENITIVE алдында=before:алдында | S Нина=nina | V2 ұйықтау=sleep+INFINITIVE | L2 түгіл=let-alone , | V демала=relax да=even:да | Vb алмады=can:алу+not+PAST .
    story.2:
      say: S мен=i | M сөйлеуден=speak+ABLATIVE гөрі=than:гөрі | O анау=that қызық_мінезді=eccentric профессордың=professor+GENITIVE сұрақтарынан=question+PLURAL+ABLATIVE | V қорқамын=afraid:қорқу+i .
    story.3:
      say: O2 Нинаның=nina+GENITIVE>her үрейін=dismay | V2 ұшырып=fly+CAUSATIVE+CONVERB>dismay , | S профессор=professor | T дәріс=lecture бойы=throughout | V қабағын_түйіп=frown отырды=AUXILIARY+PAST , | T3 сосын=then | O3 қолын=hand+his+ACCUSATIVE | V3 көтерді=raise+PAST .
      clauses: 3=main
    story.4:
      say: S ол=he | O2 зерттеуді=research+ACCUSATIVE | V2 сынау=criticize+INFINITIVE | L2 былай_тұрсын=far-from , | O3 оны=it+ACCUSATIVE | C3 терең=insightful еңбек=work-noun:еңбек деп=QUOTATIVE | V3 атап=call-name+CONVERB , | O бірлесіп_жұмыс_істеуді=collaborate+ACCUSATIVE | V ұсынды=offer+PAST .
    story.5:
      say: S ол=he | O2 көзілдірігін=glasses+his+ACCUSATIVE | P2 пойызда=train+in | V2 қалдырып=leave-behind кеткендіктен=AUXILIARY+because | L2 ғана=only:ғана | V қабағын_түйген=frown екен=EVIDENTIAL .
  questions:
    - Профессор не істеуді ұсынды? | Нинамен бірге жұмыс істеуді. | Оның дәрісін жариялауды. | Оның қателерін түзетуді.
    - Профессор неге қабағын түйіп отырды? | Көзілдірігі жоқ еді. | Нашар еститін еді. | Басы ауырып отыр еді.
