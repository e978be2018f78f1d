people-and-things:
  title: 사람과 사물
  patterns:
    one-who-does:
      name: 하는 일로 사람이나 사물 설명하기
      shape:
        - … V+는 S V
        - S … V+는 O V
      notes: relative-before-noun relative-by-verb-form(-는)
      forms:
        - 가다 → 가는 배
        - 짖다 → 짖는 강아지
        - 살다 → 사는 사람
    thing-acted-on:
      name: 누가 한 일로 사물 설명하기
      shape:
        - S+이/가 V+(으)ㄴ S V
        - S+이/가 V+(으)ㄴ O V
      notes: relative-before-noun relative-by-verb-form(-(으)ㄴ) subject-marker(이/가)
      forms:
        - 사다 → 산 책
        - 먹다 → 먹은 빵
        - 굽다 → 구운 파이
  sentences:
    one-who-does.1:
      say: S [ 저=i:저 ~는=TOPIC ] | O2 오래된=old 오토바이=motorcycle [ ~를=OBJECT ] | V2 수리하는=repair+ATTRIBUTIVE@relative-by-verb-form(-는) | O 정비사=mechanic [ ~를=OBJECT ] | V 알아요=know-person .
      clauses: 2=in-O
      also: O2 V2 O S V
      not: 수리하는 정비사 > 정비사 수리하는 @relative-before-noun / 수리해요 정비사 / 수리하다 정비사 @relative-by-verb-form(-는)
    one-who-does.2:
      say: P2 위층=upstairs [ ~에=in ] | V2 사는=live+ATTRIBUTIVE@relative-by-verb-form(-는) | S 여자=woman ~는=TOPIC | C 건축가=architect | V ~예요=be .
      clauses: 2=in-S
      not: 사는 > 살는 / 살은 @form-of-word(살다,사는) / 살아요 @relative-by-verb-form(-는)
    one-who-does.3:
      say: S [ 이게=this:이것+SUBJECT ] | P2 섬=island ~으로=to | V2 가는=go+ATTRIBUTIVE@relative-by-verb-form(-는) | C 여객선=ferry | V ~이에요=be ?
      clauses: 2=in-C
      also: 섬으로 가는 여객선이에요, 이게?
    one-who-does.4:
      say: A [ 우리=we ~는=TOPIC ] | O2 두=two 가지=CLASSIFIER 언어=language ~를=OBJECT | M2 유창하게=fluently | V2 하는=do+ATTRIBUTIVE>speak@relative-by-verb-form(-는) | S 자원봉사자=volunteer [ ~가=SUBJECT ] | V 필요해=need .
      clauses: 2=in-S
      also:
        - (A (O2 M2)-V2-S) V
        - 우리는 언어 두 가지를 유창하게 하는 자원봉사자가 필요해.
        - 우리 두 가지 언어를 유창하게 하는 자원봉사자가 필요해.
        - 우리는 두 언어를 유창하게 하는 자원봉사자가 필요해.
        - 우리는 유창하게 두 언어를 하는 자원봉사자가 필요해.
    one-who-does.5:
      say: P [ 우리=our>my ] 이웃집=neighbor:이웃집 ~에=in [ ~는=TOPIC ] | T2 밤새=all:밤새+night | V2 짖는=bark+ATTRIBUTIVE@relative-by-verb-form(-는) | S 강아지=puppy ~가=SUBJECT | V 있어요=exist>have .
      clauses: 2=in-S
      also: T2 V2 S P V
      not: 짖는 강아지 > 강아지 짖는 @relative-before-noun / 짖어요 강아지 / 짖기 강아지 @relative-by-verb-form(-는)
    thing-acted-on.1:
      say: S2 톰=tom ~이=SUBJECT | V2 구운=bake+ATTRIBUTIVE+PAST@relative-by-verb-form(-(으)ㄴ) | S 파이=pie ~는=TOPIC | V 맛있어요=delicious .
      clauses: 2=in-S
      not: 구운 파이 > 굽은 파이 @stem-changes(굽다) / 구웠어요 파이 @relative-by-verb-form(-(으)ㄴ) / 파이 구운 @relative-before-noun
    thing-acted-on.2:
      say: V2 보내_주신=send+HONORIFIC+ATTRIBUTIVE@relative-by-verb-form(-(으)ㄴ) | O 문서=document [ ~를=OBJECT ] | V 열=open 수=can [ ~가=SUBJECT ] 없어요=not:없다 .
      clauses: 2=in-O
      not: 보내_주신 문서 > 문서 보내_주신 @relative-before-noun / 보내_주셨는 문서 / 보내_주셨어요 문서 @relative-by-verb-form(-(으)ㄴ)
    thing-acted-on.3:
      say: S 사라=sara ~는=TOPIC | S2 오마르=omar ~가=SUBJECT | V2 준=give+ATTRIBUTIVE+PAST@relative-by-verb-form(-(으)ㄴ) | O 목걸이=necklace [ ~를=OBJECT ] | V 하고=do>wear 있어요=DURATIVE .
      clauses: 2=in-O
      also: S2 V2 O S V
      not: 준 > 주은 @form-by-previous-sound(-ㄴ) / 줬는 / 줬어요 @relative-by-verb-form(-(으)ㄴ)
    thing-acted-on.4:
      say: S2 우리=we ~가=SUBJECT | V2 고용한=hire+ATTRIBUTIVE+PAST@relative-by-verb-form(-(으)ㄴ) | S 회계사=accountant ~는=TOPIC | V 아주=very 믿음직해요=reliable .
      clauses: 2=in-S
    thing-acted-on.5:
      say: S2 [ 오빠=older-brother>you ~가=SUBJECT ] | V2 산=buy+ATTRIBUTIVE+PAST@relative-by-verb-form(-(으)ㄴ) | S 기념품=souvenir [ ~은=TOPIC ] | P 어디=where [ ~에=in ] | V 있어=be:있다 ?
      clauses: 2=in-S
      also: P S2 V2 S V
    story.1:
      say: S 미아=mia ~는=TOPIC | T2 지난겨울=winter:지난겨울+last-previous ~에=in | V2 뜬=knit+ATTRIBUTIVE | O 장갑=glove ~을=OBJECT | V 찾을=find 수가_없어요=can+not .
      clauses: 2=in-O
    story.2:
      say: L 그래서=so | O2 뭐든지=everything:뭐든지 | V2 알아차리는=notice+ATTRIBUTIVE | R 이웃=neighbor 실바_선생님=mr-silva ~에게=to:에게 | V 물어봐요=ask:물어보다 .
      clauses: 2=in-R
    story.3:
      say: O2 부드럽고=soft+and 따뜻한=warm 것=thing ~을=OBJECT | V2 훔치는=steal+ATTRIBUTIVE | O 도둑=thief ~을=OBJECT | S 제가=i:저+SUBJECT | V 알지요=know-person .
      clauses: 2=in-O
    story.4:
      say: P 실바_선생님=mr-silva ~의=of 지하실=basement ~에서=at | S 조그만=tiny 새끼_고양이=kitten 세=three 마리=CLASSIFIER ~가=SUBJECT | Pb 장갑=glove 위=on ~에=in | V 누워=lie:눕다 자고=sleep 있어요=PROGRESSIVE .
    story.5:
      say: S 미아=mia ~는=TOPIC | O2 어미=mother:어미 고양이=cat ~를=OBJECT | V2 용서하고=forgive+and | O 목도리=scarf:목도리 ~도=also | V 가져다줘요=bring:가져다주다 .
  questions:
    - 장갑은 어디에 있어요? | 지하실에. | 정원에. | 침대 밑에.
    - 미아는 어미 고양이에게 무엇을 가져다줘요? | 목도리. | 우유. | 베개.

arrangements:
  title: 약속 정하기
  patterns:
    real-condition:
      name: 조건에 따라 일어나는 일 말하기
      shape: S V+(으)면 … V
      notes: condition-with(-(으)면) clause-before-main
      forms:
        - 오다 → 오면
        - 받다 → 받으면
        - 살다 → 살면
    exception-or-requirement:
      name: 유일한 예외나 조건 말하기
      shape:
        - S V+지 않는 한 … V
        - S V+지 않으면 … V
        - S V+기만 하면 … V
      notes: unless-with(-지_않는_한) as-long-as-with(-기만_하면)
      forms:
        - 깨끗하다 → 깨끗하기만 하면
        - 오다 → 오지 않는 한
  sentences:
    real-condition.1:
      say: T2 내일=tomorrow | S2 비=rain>rain-verb [ ~가=SUBJECT ] | V2 오면=come+if>rain-verb+if@condition-with(-(으)면) | O 소풍=picnic [ ~을=OBJECT ] | V 취소할=cancel 거야=FUTURE .
      also:
        - ((T2 S2)-V2 O) V
        - S2 V2 T2 O V
        - T2 O S2 V2 V
      not: 오면 > 오으면 @form-by-previous-sound(-면) / 와면 / 올면 @condition-with(-(으)면)
    real-condition.2:
      say: T2 오늘=today | V2 등록하시면=register+HONORIFIC+if@condition-with(-(으)면) | O 할인=discount [ ~을=OBJECT ] | V 받으실=get+HONORIFIC 수_있어요=can .
      also: O T2 V2 V
    real-condition.3:
      say: S2 통증=pain [ ~이=SUBJECT ] | V2 심해지면=bad:심하다+become+if@condition-with(-(으)면) | T 바로=immediately:바로 | R [ 저=i:저 ~한테=to:한테 ] | V 전화하세요=call+IMPERATIVE .
      also: S2 V2 R T V
    real-condition.4:
      say: S 레오=leo ~는=TOPIC | O2 비자=visa [ ~를=OBJECT ] | V2 받으면=get+if@condition-with(-(으)면) | M [ 비행기=plane>fly ~로=by:로 ] | P 인도=india ~에=to:에 | V 갈=go>fly 거예요=FUTURE .
      also: (S O2-V2) (M P) V
      not: 받으면 > 받면 @form-by-previous-sound(-으면) / 받아면 / 받을면 @condition-with(-(으)면)
    real-condition.5:
      say: S2 샌들=sandal [ ~이=SUBJECT ] | V2 안=not 맞으면=fit+if@condition-with(-(으)면) | O 환불=refund [ ~을=OBJECT ] | V 받을=get 수=can 있어요=can+PART ?
      also: O S2 V2 V
      not: 안 맞으면 > 안 맞면 @form-by-previous-sound(-으면) / 안 맞아면 / 안 맞는면 @condition-with(-(으)면)
    exception-or-requirement.1:
      say: C2 급한=urgent 일=matter:일 [ ~이=SUBJECT ] | V2 아니면=not:아니다+be+if>be+unless@unless-with(아니면) | V 전화하지=call 않을게=not:않다+FUTURE .
      also: V , C2 V2
      not: 아니면 > 아니으면 @form-by-previous-sound(-면) / 않으면 / 안이면 @negative-verb(아니다)
    exception-or-requirement.2:
      say: M2 조심해서=carefully:조심해서 | V2 운전하기=drive ~만=only 하면=do+if>as-long-as@as-long-as-with(-기만_하면) | O [ 내=my ] 승합차=van [ ~를=OBJECT ] | V 빌려_가도=borrow:빌려_가다 돼=may-allowed .
      also:
        - O M2 V2 V
        - O V , M2 V2
      not: 운전하기 ~만 하면 > 운전하고 ~만 하면 / 운전하다 ~만 하면 / 운전하기 하면 ~만 @as-long-as-with(-기만_하면)
    exception-or-requirement.3:
      say: O2 예약=reservation [ ~을=OBJECT ] | V2 하지=do>have 않으면=not:않다+if>unless@unless-with(-지_않으면) | O 자리=seat>table [ ~를=OBJECT ] | V 못=not:못+can 잡을=get:잡다 거야=FUTURE .
      also:
        - O O2 V2 V
        - O V , O2 V2
    exception-or-requirement.4:
      say: V2 깨끗하기=clean ~만=only 하면=do+if>as-long-as@as-long-as-with(-기만_하면) | S 어떤=any 호스텔=hostel ~이든=any+PART | V 괜찮아요=fine-acceptable .
      also: S V2 V
      not: 깨끗하기 ~만 > 깨끗한 ~만 / 깨끗해 ~만 @as-long-as-with(-기만_하면) / 깨끗하기 @word-needed(만)
    exception-or-requirement.5:
      say: S2 폭풍=storm ~이=SUBJECT | V2 오지=come>exist 않는=not:않다 | L2 한=unless@unless-with(-지_않는_한) | S 오케스트라=orchestra ~는=TOPIC | P 야외에서=outdoors | V 연주할=play-music 거예요=FUTURE .
      also: (S2-V2-L2 S P) V
      not: 오지 않는 한 > 오지 않다 한 / 오고 않는 한 @unless-with(-지_않는_한) / 한 오지 않는 @linker-last
    story.1:
      say: T2 토요일=saturday ~에=on:에 | V2 아이를_봐_주면=babysit+if | S 내가=i+SUBJECT | O 저녁=dinner:저녁 ~을=OBJECT | V 해=do>cook 줄게=APPLICATIVE+FUTURE .
    story.2:
      say: S 니나=nina ~는=TOPIC | S2 오마르=omar ~의=of 끔찍한=horrible 양배추=cabbage 수프=soup ~가=SUBJECT | T2 아직도=still | V2 기억나서=remember:기억나다+because | V 망설여요=hesitate .
    story.3:
      say: S2 네가=you+SUBJECT | V2 도와주지=help:도와주다 않으면=not:않다+if>unless | S 사라=sara ~랑=and:랑 나=i ~는=TOPIC | O 재즈=jazz 콘서트=concert ~를=OBJECT | V 놓칠=miss-event 거야=FUTURE .
    story.4:
      say: V3 요리하지=cook 않겠다고=not:않다+QUOTATIVE | V2 약속하기=promise ~만=only 하면=do+if>as-long-as | V 갈게=go+FUTURE>come !
      clauses: 3=O2
    story.5:
      say: T2 토요일=saturday ~에=on:에 | S2 오마르=omar ~는=TOPIC | O2 피자=pizza ~를=OBJECT | V2 주문하고=order+and , | S 딸=daughter ~은=TOPIC | R 니나=nina ~에게=to:에게 | M 진심으로=warmly:진심으로 | V 고마워해요=thank .
  questions:
    - 오마르와 사라는 어디에 가고 싶어 해요? | 콘서트에. | 결혼식에. | 식당에.
    - 오마르는 무엇을 약속해야 해요? | 요리하지 않는 것. | 늦지 않는 것. | 노래하지 않는 것.

what-happened:
  title: 무슨 일이 있었나
  patterns:
    background-and-event:
      name: 어떤 일이 생겼을 때 하던 일 말하기
      shape:
        - S V+고 있었는데 S V+았어요/었어요
        - S V+다가 … V+았어요/었어요
        - S V+는 동안 S V
      notes: background-and-event(-고_있었는데,-았어요/었어요) when-with(-다가)
      forms:
        - 건너다 → 건너고 있었는데
        - 치다 → 치다가
    before-after-doing:
      name: 먼저 하는 일과 나중에 하는 일 말하기
      shape:
        - O V+기 전에 … V
        - O V+(으)ㄴ 후에 … V
      notes: before-with(-기_전에) after-with(-(으)ㄴ_후에)
      forms:
        - 가다 → 가기 전에, 간 후에
        - 녹다 → 녹기 전에, 녹은 후에
  sentences:
    background-and-event.1:
      say: O2 셔츠=shirt [ ~를=OBJECT ] | V2 다리고=iron-verb 있었는데=PROGRESSIVE+PAST+CONVERB@background-and-event(다리고_있었는데,울렸어요) | S 전화=phone:전화 [ ~가=SUBJECT ] | V 울렸어요=ring-verb+PAST .
      not: 다리고 있었는데 > 다려 있었는데 / 다렸고 있었는데 @progressive-with(-고_있다) / 다리고 있었은데 @form-of-word(있었다,있었는데)
    background-and-event.2:
      say: S 니나=nina ~는=TOPIC | O2 테니스=tennis [ ~를=OBJECT ] | V2 치다가=play:치다+while@background-and-event(치다가,다쳤어요) | O 손목=wrist [ ~을=OBJECT ] | V 다쳤어요=hurt-injure+PAST .
      also: (S O2-V2 O) V
      not: 치다가 > 쳐다가 / 치는다가 / 칠다가 @form-of-word(치다,치다가)
    background-and-event.3:
      say: S2 [ 우리=we ~가=SUBJECT ] | O2 다리=bridge [ ~를=OBJECT ] | V2 건너고=cross 있었는데=PROGRESSIVE+PAST+CONVERB@background-and-event(건너고_있었는데,멈췄어) | S 엔진=engine ~이=SUBJECT | V 멈췄어=stop+PAST .
      also:
        - O2 S2 V2 S V
        - 우리 다리를 건너고 있었는데 엔진이 멈췄어.
    background-and-event.4:
      say: S2 모두=everyone [ ~가=SUBJECT ] | V2 자고=sleep 있는=PROGRESSIVE | L2 동안=while@background-and-event(자고_있는_동안,들어왔어요) | S 도둑=burglar ~이=SUBJECT | P 집=house ~에=to:에 | V 들어왔어요=enter:들어오다+PAST .
      also: (S2-V2-L2 S P) V
      not: 있는 동안 > 있다 동안 / 있어서 동안 @verb-form-before(동안,ATTRIBUTIVE) / 동안 있는 @linker-last
    background-and-event.5:
      say: O2 폭발=explosion 소리=noise [ ~를=OBJECT ] | V2 들으셨을=hear+PAST+HONORIFIC | L2 때=when-link | O 뭘=what:뭐+OBJECT | V 하고=do 계셨어요=PROGRESSIVE+PAST+HONORIFIC@progressive-with(-고_계시다) ?
    before-after-doing.1:
      say: O2 상처=wound [ ~를=OBJECT ] | V2 만지기=touch | L2 전에=before@before-with(-기_전에) | O 손=hand [ ~을=OBJECT ] | V 씻어=wash+IMPERATIVE .
      also: O O2 V2 L2 V
      not: 만지기 > 만진 / 만지는 / 만져 @before-with(-기_전에)
    before-after-doing.2:
      say: S 미아=mia ~는=TOPIC | O2 여행_가방=suitcase [ ~을=OBJECT ] | V2 푼=unpack | L2 후에=after@after-with(-(으)ㄴ_후에) | T 잠깐=moment:잠깐>short | O 낮잠=nap [ ~을=OBJECT ] | V 잤어요=sleep+PAST>take .
      also:
        - (S O2-V2-L2) (T O) V
        - O2 V2 L2 T S O V
      not: 푼 > 풀기 / 푸는 @after-with(-(으)ㄴ_후에) / 풀은 @form-of-word(풀다,푼)
    before-after-doing.3:
      say: S [ 저=i:저 ~는=TOPIC ] | V2 낚시하러=fish-verb+so-that 가기=go | L2 전에=before@before-with(-기_전에) | T 항상=always | O 일기_예보=forecast [ ~를=OBJECT ] | V 확인해요=check .
      also:
        - (S V2-L2 T O) V
        - 낚시하러 가기 전에는 항상 일기 예보를 확인해요.
    before-after-doing.4:
      say: S2 버터=butter [ ~가=SUBJECT ] | V2 녹은=melt | L2 후에=after@after-with(-(으)ㄴ_후에) | O 나머지=other:나머지 재료=ingredient [ ~를=OBJECT ] | V 넣어=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: 녹은 후에 > 녹기 후에 / 녹을 후에 @after-with(-(으)ㄴ_후에) / 후에 녹은 @linker-last
    before-after-doing.5:
      say: S [ 두_사람=they:두_사람 ~은=TOPIC ] | V2 서명하기=sign | L2 전에=before@before-with(-기_전에) | O 계약서=agreement ~에_대해=about | V 의논했어요=discuss+PAST .
      also:
        - (S V2-L2 O) V
        - 두 사람은 계약서 서명하기 전에 의논했어요.
    story.1:
      say: S 레오=leo ~는=TOPIC | M2 미아=mia ~와=with:와 | P2 공항=airport ~에서=at | V2 기다리다가=wait+while | O 문제=problem ~를=OBJECT | V 알아차렸어요=notice+PAST .
    story.2:
      say: P3 집=home ~에서=from | V3 나오기=leave:나오다 | L3 전에=before | O2 여권=passport ~을=OBJECT | P2 안전한=safe 곳=place ~에=in | V2 뒀는데=put:두다+PAST+but , | C 어디=where | V ~였지=be+PAST ?
      clauses: 3=under-2
    story.3:
      say: S 미아=mia ~는=TOPIC | O2 레오=leo ~의=of 짐=luggage ~을=OBJECT 모두=all:모두 | V2 뒤진=search-through | L2 후에=after | V3 한숨을_쉬고=sigh+and | V 앉았어요=sit-down+PAST .
    story.4:
      say: S2 레오=leo ~가=SUBJECT | O2 택시=taxi ~를=OBJECT | V2 부르고=call:부르다 있었는데=PROGRESSIVE+PAST+CONVERB | S 미아=mia>she ~가=SUBJECT | M 갑자기=suddenly | V 킥킥거렸어요=giggle+PAST .
    story.5:
      say: P 다른=other 손=hand ~에=in | O 뭘=what:뭐+OBJECT | V 들고=hold 있어=PROGRESSIVE ?
  questions:
    - 여권은 어디에 있었어요? | 레오의 손에. | 레오의 짐 속에. | 레오의 집에.
    - 미아가 킥킥거렸을 때 레오는 무엇을 하고 있었어요? | 택시를 부르고 있었어요. | 표를 사고 있었어요. | 가방을 열고 있었어요.

goals:
  title: 목표
  patterns:
    own-purpose:
      name: 행동의 목적 말하기
      shape:
        - S O V+(으)려고 … V
        - S O V+기 위해 … V
      notes: purpose-with(-(으)려고) purpose-with(-기_위해) shared-subject
      forms:
        - 보다 → 보려고, 보기 위해
        - 받다 → 받으려고, 받기 위해
    purpose-for-others:
      name: 남을 위해 하는 일 말하기
      shape:
        - S V+(으)ㄹ 수 있도록 … V
        - S V+지 않게 … V
      notes: purpose-for-other-with(-도록) purpose-for-other-with(-게)
      forms:
        - 자다 → 잘 수 있도록, 잘 수 있게
        - 듣다 → 듣지 못하게
  sentences:
    own-purpose.1:
      say: S 톰=tom ~은=TOPIC | O2 식당=restaurant [ ~을=OBJECT ] | V2 열려고=open+so-that@purpose-with(-(으)려고) | O 돈=money [ ~을=OBJECT ] | V 모으고=save-money:모으다 있어요=PROGRESSIVE .
      also: (S O2-V2 O) V
      not: 열려고 > 열으려고 @form-by-previous-sound(-려고) / 열러 @word-for-this-sense(-려고,-러) / 열어려고 @purpose-with(-(으)려고)
    own-purpose.2:
      say: S [ 저=i:저 ~는=TOPIC ] | O2 스트레스=stress [ ~를=OBJECT ] | V2 줄이려고=reduce+so-that@purpose-with(-(으)려고) | O 요가=yoga [ ~를=OBJECT ] | V 해요=do .
      also: (S O2-V2 O) V
      not: 줄이려고 > 줄이러 @word-for-this-sense(-려고,-러) / 줄이으려고 @form-by-previous-sound(-려고) / 줄여려고 @purpose-with(-(으)려고)
    own-purpose.3:
      say: S 니나=nina ~는=TOPIC | O2 장학금=scholarship [ ~을=OBJECT ] | V2 받기=get | L2 위해=so-that:위해@purpose-with(-기_위해) | M 열심히=hard-adv | V 공부하고=study 있어요=PROGRESSIVE .
      also:
        - (S O2-V2-L2) M V
        - S M O2 V2 L2 V
      not: 받기 위해 > 받는 위해 / 받다 위해 @purpose-with(-기_위해) / 위해 받기 @linker-last
    own-purpose.4:
      say: S [ 우리=we ~는=TOPIC ] | O2 일출=sunrise [ ~을=OBJECT ] | V2 보려고=watch+so-that@purpose-with(-(으)려고) | P 언덕=hill ~에=to:에 | V 올라갔어=climb+PAST .
      also:
        - (S O2-V2 P) V
        - 우리 일출을 보려고 언덕에 올라갔어.
        - 우리는 일출 보려고 언덕을 올라갔어.
    own-purpose.5:
      say: O2 결제=payment [ ~를=OBJECT ] | V2 확정하시려면=confirm+so-that+if@purpose-with(-(으)려면) | O 초록색=green 버튼=button [ ~을=OBJECT ] | V 누르세요=press+IMPERATIVE .
    purpose-for-others.1:
      say: S2 [ 제가=i:저+SUBJECT ] | O2 전부=everything:전부 | V2 통역할=translate:통역하다 수=can 있도록=can+so-that@purpose-for-other-with(-도록) | M 천천히=slowly | V 말씀해=speak:말씀하다 주세요=please:주세요+IMPERATIVE .
      also:
        - O2 S2 V2 M V
        - M V , S2 O2 V2
      not: 있도록 > 있으려고 @word-for-this-sense(-도록,-으려고) / 있어도록 / 있는도록 @purpose-for-other-with(-도록)
    purpose-for-others.2:
      say: S 오마르=omar ~는=TOPIC | S2 사라=sara ~가=SUBJECT | V2 잘=sleep 수=can 있도록=can+so-that@purpose-for-other-with(-도록) | O 커튼=curtain [ ~을=OBJECT ] | V 쳤어요=close:치다+PAST .
      also: (S S2-V2 O) V
      not: 있도록 > 있으러 @word-for-this-sense(-도록,-으러) / 있으려고 @word-for-this-sense(-도록,-으려고) / 있었도록 @linking-verb-form(-도록)
    purpose-for-others.3:
      say: V2 떨어지시지=fall+HONORIFIC 않게=not:않다+so-that@purpose-for-other-with(-게) | S [ 제가=i:저+SUBJECT ] | O 사다리=ladder [ ~를=OBJECT ] | V 잡아=hold:잡다 드릴게요=APPLICATIVE+HUMBLE+FUTURE .
      also:
        - (V2 S O) V
        - S O V , V2
    purpose-for-others.4:
      say: S [ 우리=we ~는=TOPIC ] | S2 아이들=child+PLURAL ~이=SUBJECT | V2 듣지=hear 못하게=not:못하다+so-that@purpose-for-other-with(-게) | V 속삭이고=whisper 있어=PROGRESSIVE .
      also:
        - S2 V2 S V
        - 우리 아이들이 듣지 못하게 속삭이고 있어.
        - 아이들이 듣지 못하게 우리 속삭이고 있어.
      not: 듣지 못하게 > 듣지 못하려고 @word-for-this-sense(-게,-려고) / 들어 못하게 / 못하게 듣지 @negation-with(-지_못하다)
    purpose-for-others.5:
      say: S [ 그분=she:그분 ~은=TOPIC ] | S2 모두=everyone [ ~가=SUBJECT ] | V2 이해할=understand 수=can 있도록=can+so-that@purpose-for-other-with(-도록) | O 도표=diagram ~를=OBJECT | V 그리셨어요=draw+PAST+HONORIFIC .
      also: (S S2-V2 O) V
    story.1:
      say: S 톰=tom ~은=TOPIC | O2 새=new 식당=restaurant ~의=of 장비=equipment ~를=OBJECT | V2 사려고=buy+so-that | O 승합차=van ~를=OBJECT | V 팔아요=sell .
    story.2:
      say: T 첫날=day:첫날+first 저녁=evening , | P 동네=neighborhood ~에=in | S 전기=electricity ~가=SUBJECT | V 안=not 들어와요=enter:들어오다>exist .
    story.3:
      say: S 실바_선생님=mr-silva ~은=TOPIC | S2 톰=tom ~이=SUBJECT | V2 요리할=cook 수_있도록=can+so-that | O 초=candle ~를=OBJECT | V 가져와요=bring .
    story.4:
      say: P 거리=street ~에서=at 유일하게=only-adj 밝은=bright 창문=window 앞=in-front ~에=in | T 곧=soon | S 호기심_많은=curious 사람들=people>crowd ~이=SUBJECT | V 모여요=gather>attract .
    story.5:
      say: T 다음=next 날=day 저녁=evening , | S 톰=tom ~은=TOPIC | M 스스로=self:스스로 | O 불=light-lamp:불 ~을=OBJECT | V 꺼요=turn-off .
  questions:
    - 톰은 무엇을 팔아요? | 승합차. | 가스레인지. | 아파트.
    - 사람들은 무엇 때문에 식당에 와요? | 창문의 불빛. | 음식 냄새. | 싼 가격.

passing-it-on:
  title: 말 전하기
  patterns:
    reporting-statements:
      name: 남이 한 말 전하기
      shape: S … V+다고 했어요
      notes: that-clause-with(-다고) reported-tense-stays content-before-verb
      forms:
        - 맵다 → 맵다고
        - 오다 → 온다고
        - 먹다 → 먹는다고
        - 무료이다 → 무료라고
    question-inside:
      name: 문장 안에 질문 넣기
      shape: S … V+는지/(으)ㄴ지 V
      notes: indirect-question-with(-는지/(으)ㄴ지) content-before-verb
      forms:
        - 있다 → 있는지
        - 작다 → 작은지
        - 무료이다 → 무료인지
        - 왔다 → 왔는지
  sentences:
    reporting-statements.1:
      say: S 사라=sara ~는=TOPIC | V2 [ 너무=very:너무 ] 지쳤다고=exhausted+QUOTATIVE@that-clause-with(-다고) | V 했어요=say:하다+PAST .
      clauses: 2=O
      not: 지쳤다고 > 지쳤어요고 / 지쳤라고 / 지쳤는다고 @that-clause-with(-다고)
    reporting-statements.2:
      say: S 집주인=landlord ~은=TOPIC | R [ 저=i:저 ~에게=to:에게 ] | P2 집세=rent-noun ~에=in | S2 전기_요금=electricity:전기_요금 ~이=SUBJECT | V2 포함된다고=include:포함되다+QUOTATIVE@reported-tense-stays | V 말했어요=tell+PAST .
      clauses: 2=O
      also:
        - (S R (P2 S2)-V2) V
        - 집주인이 저에게 전기 요금은 집세에 포함된다고 말했어요.
        - 집주인이 전기 요금은 집세에 포함된다고 저에게 말했어요.
      not: 포함된다고 > 포함되다고 / 포함되는다고 / 포함돼요고 @form-of-word(포함되다,포함된다고)
    reporting-statements.3:
      say: S 니나=nina ~는=TOPIC | S2 땅콩=peanut 알레르기=allergic:알레르기 [ ~가=SUBJECT ] | V2 있다고=be:있다+QUOTATIVE@that-clause-with(-다고) | V 해요=say:하다 .
      clauses: 2=O
      also: 니나가 땅콩 알레르기 있다고 해요.
      not: 있다고 > 있라고 / 있어고 / 있어요고 @that-clause-with(-다고)
    reporting-statements.4:
      say: S [ 네가=you+SUBJECT ] | S2 소스=sauce [ ~가=SUBJECT ] | V2 안=not 맵다고=spicy+QUOTATIVE@reported-tense-stays | V 했잖아=tell:하다+PAST+EMPHASIS !
      clauses: 2=O
      also: S2 V2 S V
    reporting-statements.5:
      say: S 항공사=airline ~는=TOPIC | S2 항공편=flight ~이=SUBJECT | V2 지연될=late:지연되다 거라고=FUTURE+QUOTATIVE@reported-tense-stays | V 발표했어요=announce+PAST .
      clauses: 2=O
      also: S2 V2 S V
    question-inside.1:
      say: S2 [ 제일=most:제일 ] 가까운=near-adj 약국=pharmacy [ ~이=SUBJECT ] | P2 어디=where [ ~에=in ] | V2 있는지=be:있다+QUESTION@indirect-question-with(-는지) | V 아세요=know+HONORIFIC ?
      clauses: 2=O
      also: P2 S2 V2 V
      not: 있는지 > 있어요 / 있은지 / 있다 @indirect-question-with(-는지)
    question-inside.2:
      say: S 미아=mia ~는=TOPIC | S2 배송=delivery [ ~이=SUBJECT ] | C2 무료=free-of-charge | V2 ~인지=be+whether@indirect-question-with(-인지) | V 물었어요=ask+PAST .
      clauses: 2=O
      also:
        - S2 C2 V2 S V
        - 미아는 무료 배송인지 물었어요.
      not: ~인지 > ~는지 / ~이면 / ~예요 @indirect-question-with(-인지)
    question-inside.3:
      say: S2 보험료=insurance:보험료 [ ~가=SUBJECT ] | C2 얼마=how-much | V2 ~인지=be+QUESTION>cost@indirect-question-with(-인지) | V 기억나지=remember:기억나다 않아요=not:않다 .
      clauses: 2=S
    question-inside.4:
      say: S 교수님=professor:교수님 ~은=TOPIC | S2 실험=experiment ~이=SUBJECT | M2 왜=why | V2 실패했는지=fail+PAST+QUESTION@indirect-question-with(-는지) | V 설명하셨어요=explain+PAST+HONORIFIC .
      clauses: 2=O
      also: (S (S2 M2)-V2) V
      not: 실패했는지 > 실패했은지 / 실패했어요 / 실패했는 @indirect-question-with(-는지)
    question-inside.5:
      say: S2 [ 제=my:제 ] 소포=package [ ~가=SUBJECT ] | V2 도착했는지=arrive+PAST+whether@indirect-question-with(-는지) | V 확인해=check 주시겠어요=please:주다+POLITE>can+please ?
      clauses: 2=O
    story.1:
      say: S 레오=leo ~는=TOPIC | R 톰=tom ~에게=to:에게 | T2 오늘_밤=tonight | S2 유명한=famous 음식=food 평론가=critic ~가=SUBJECT | V2 온다고=come+QUOTATIVE | V 말해요=tell .
      clauses: 2=O
    story.2:
      say: S 톰=tom ~은=TOPIC | S3 누가=who+SUBJECT | C3 평론가=critic | V3 ~인지=be+QUESTION | V2 몰라서=not:모르다+know+so | R 모든=every:모든 손님=guest ~에게=to:에게 | O 무료=free-of-charge 디저트=dessert ~를=OBJECT | V 줘요=give>get .
      clauses: 3=O2
    story.3:
      say: T 자정=midnight ~에=at:에 | S 레오=leo ~가=SUBJECT | V2 전화해서=call+and | S3 저녁=evening 장사=sale:장사 ~가=SUBJECT | V3 잘됐는지=well:잘되다+whether | V 물어요=ask .
      clauses: 3=O
    story.4:
      say: S2 다들=everyone:다들 | V2 아주=very 좋아했는데=like+but>delighted+but , | S 어느=which 손님=guest ~이=SUBJECT | C 평론가=critic | V ~였어=be+PAST ?
    story.5:
      say: X 미안=sorry:미안 , | S2 내가=i+SUBJECT | O2 날짜=date ~를=OBJECT | V2 헷갈렸는데=confuse-mix-up+PAST+and | S 평론가=critic ~는=TOPIC | T 내일=tomorrow | V 온대=come+EVIDENTIAL .
  questions:
    - 톰은 모든 손님에게 무엇을 줘요? | 디저트. | 커피. | 할인권.
    - 레오는 왜 사과해요? | 날짜를 잘못 알아서. | 돈 내는 것을 잊어서. | 톰을 깨워서.

at-work:
  title: 직장에서
  patterns:
    asking-someone-to:
      name: 남에게 부탁하거나 시키기
      shape:
        - S R O V+(으)라고 했어요
        - S R O V+아/어 달라고 했어요
        - S R O V+지 말라고 했어요
      notes: ask-someone-with(-(으)라고) ask-someone-with(-아/어_달라고) negative-command-with(-지_말라고)
      forms:
        - 가세요 → 가라고
        - 해 주세요 → 해 달라고
    how-long-since:
      name: 얼마 동안인지, 언제부터인지 말하기
      shape:
        - S T+째 V+고 있어요
        - S T+부터 V+고 있어요
        - V+(으)ㄴ 지 T 됐어요
      notes: duration-with(-째) since-with(부터) present-for-continuing
      forms:
        - 육 년 → 육 년째, 육 년 동안
        - 일하다 → 일한 지
  sentences:
    asking-someone-to.1:
      say: S 노박_사장님=ms-novak ~은=TOPIC | R 미아=mia ~에게=to:에게 | O2 발표=presentation [ ~를=OBJECT ] | V2 준비해=prepare 달라고=please:달라고+QUOTATIVE@ask-someone-with(-아/어_달라고) | V 부탁하셨어요=ask-request+PAST+HONORIFIC .
      clauses: 2=O
      also: (S R O2-V2) V
      not: 준비해 달라고 > 준비하고 달라고 / 준비해 주세요고 / 달라고 준비해 @ask-someone-with(-아/어_달라고)
    asking-someone-to.2:
      say: S 사장님=boss:사장님 ~이=SUBJECT | R [ 저=i:저 ~에게=to:에게 ] | O2 웹사이트=website [ ~를=OBJECT ] | V2 업데이트하라고=update+IMPERATIVE+QUOTATIVE@ask-someone-with(-(으)라고) | V 하셨어요=say:하다+PAST+HONORIFIC>tell-instruct .
      clauses: 2=O
      also: (S R O2-V2) V
      not: 업데이트하라고 > 업데이트하다고 / 업데이트하세요고 @ask-someone-with(-(으)라고) / 업데이트하으라고 @form-by-previous-sound(-라고)
    asking-someone-to.3:
      say: S2 제가=i:저+SUBJECT | P2 회의=meeting [ ~에=in ] | V2 참석하기=attend+NOMINALIZER@ask-someone-with(-기를) [ ~를=OBJECT ] | V 원하세요=want+HONORIFIC ?
      clauses: 2=O
      also: P2 S2 V2 V
    asking-someone-to.4:
      say: S 오마르=omar ~는=TOPIC | R 학생들=student+PLURAL ~에게=to:에게 | O2 [ 자기=own>he ] 말=word:말 [ ~을=OBJECT ] | V2 끊지=interrupt:끊다 말라고=not:말다+QUOTATIVE@negative-command-with(-지_말라고) | V 했어요=say:하다+PAST>tell-instruct .
      clauses: 2=O
      also:
        - (S R) O2 V2 V
        - 오마르는 자기 학생들에게 말을 끊지 말라고 했어요.
        - S O2 V2 R V
      not: 끊지 말라고 > 끊지 않라고 / 끊어 말라고 / 끊지 마세요고 @negative-command-with(-지_말라고)
    asking-someone-to.5:
      say: R [ 그쪽=they:그쪽 ~에=to:에 ] | T2 월요일=monday ~에=on:에 | O2 물품=goods [ ~을=OBJECT ] | V2 배송해=deliver 달라고=please:달라고+QUOTATIVE@ask-someone-with(-아/어_달라고) | V 부탁해=ask-request 주세요=please:주세요+IMPERATIVE .
      clauses: 2=O
      also: ((R T2 O2) V2 / (T2 O2) V2 R) V
    how-long-since.1:
      say: S 사라=sara ~는=TOPIC | P 이=this 병원=clinic ~에서=at | T 육=six:육 년=year ~째=for-duration:째@duration-with(-째) | V 일하고=work 있어요=PROGRESSIVE@present-for-continuing .
      also: (S P T) V
      not: 육 년 ~째 > 여섯 년 ~째 @word-for-this-sense(육,여섯) / 육 년 ~에 / 육 ~째 년 @duration-with(-째)
    how-long-since.2:
      say: C2 기자=journalist ~로=as:로 | V2 일하신=work+HONORIFIC>be | L2 지=since:지@since-with(-(으)ㄴ_지) | M 얼마나=how-long:얼마나 | V 되셨어요=become+PAST+HONORIFIC>how-long ?
      not: 일하신 > 일하시는 / 일하실 / 일하시기 @since-with(-(으)ㄴ_지)
    how-long-since.3:
      say: S [ 저희=we:저희 ~는=TOPIC ] | T 화요일=tuesday ~부터=since@since-with(부터) | O 결정=decision [ ~을=OBJECT ] | V 기다리고=wait 있습니다=PROGRESSIVE+POLITE@present-for-continuing .
      also: (S T O) V
      not: 화요일 ~부터 > ~부터 화요일 @word-after-noun(부터) / 화요일 ~에서 / 화요일 ~째 @since-with(부터)
    how-long-since.4:
      say: S [ 그_사람=he:그_사람 ~은=TOPIC ] | S2 공장=factory ~이=SUBJECT | V2 문을_닫은=close:문을_닫다 | L2 후=after ~부터=since@since-with(부터) | T [ 계속=constantly:계속 ] | C 실직_상태=unemployed | V ~예요=be .
      also:
        - (S S2 V2 L2 T / S2 V2 L2 (S T)) C V
        - 그 사람은 공장이 문을 닫은 후 계속 실직 상태예요.
        - 공장이 문을 닫은 후 그 사람은 계속 실직 상태예요.
        - 공장이 문을 닫은 후부터 그 사람 계속 실직 상태예요.
    how-long-since.5:
      say: S [ 저=i:저 ~는=TOPIC ] | T 세=three 시간=hour ~째=for-duration:째@duration-with(-째) | O 이=this 결과=result [ ~를=OBJECT ] | V 분석하고=analyze 있어요=PROGRESSIVE .
      also: (S T O) V
    story.1:
      say: S 노박_사장님=ms-novak ~은=TOPIC | R 미아=mia ~에게=to:에게 | O2 빵집=bakery 로고=logo ~를=OBJECT | V2 디자인해=design-verb:디자인하다 달라고=please:달라고+QUOTATIVE | V 부탁해요=ask-request .
      clauses: 2=O
    story.2:
      say: T2 월요일=monday ~부터=since | V2 그리고=draw 있는데=PROGRESSIVE+but | S 아이디어=idea ~가=SUBJECT 전부=every:전부 | V 쓸모없어요=useless !
    story.3:
      say: S 노박_사장님=ms-novak ~은=TOPIC | O2 그림=drawing 열=ten 장=CLASSIFIER ~을=OBJECT | V2 퇴짜_놓더니=reject+but | O 밋밋한=plain 갈색=brown 동그라미=circle ~를=OBJECT | V 빤히_봐요=stare .
    story.4:
      say: O 이=this 훌륭한=magnificent 쿠키=cookie ~를=OBJECT | R 제빵사=baker ~에게=to:에게 | V 보내=send 줬으면=APPLICATIVE+if 해요=do>want .
    story.5:
      say: S 미아=mia ~는=TOPIC | V2 고개를_끄덕이고=nod+and , | O3 그=that 자국=mark ~을=OBJECT | V3 남긴=leave-behind:남기다 | R 커피=coffee 잔=cup:잔 ~에=to:에 | M 몰래=secretly | V 고마워해요=thank .
      clauses: 3=in-R
  questions:
    - 누구에게 로고가 필요해요? | 제빵사. | 의사. | 미용사.
    - 갈색 동그라미는 무엇 때문에 생겼어요? | 커피 잔. | 고장 난 펜. | 초콜릿 쿠키.

then-and-now:
  title: 그때와 지금
  patterns:
    past-habits:
      name: 예전의 습관 말하기
      shape:
        - S 예전에 O V+곤 했어요
        - S 예전에 O V+았었어요/었었어요
      notes: past-habit-with(-곤_했다) past-habit-with(-았었/었었-)
      forms:
        - 불다 → 불곤 했어요
        - 하다 → 했었어요
    start-stop-become:
      name: 시작, 중단, 변화 말하기
      shape:
        - S V+기 시작했어요
        - S O+을/를 그만뒀어요
        - S C+이/가 돼요
        - S V+아져요/어져요
      notes: start-stop-with(-기_시작하다) become-with(되다) become-with(-아지다/어지다)
      forms:
        - 다니다 → 다니기 시작해요
        - 건조하다 → 건조해져요
  sentences:
    past-habits.1:
      say: S [ 저=i:저 ~는=TOPIC ] | T 예전에=formerly:예전에 | Tb 매일=every:매일+day | O 플루트=flute [ ~를=OBJECT ] | V 불곤=play-music:불다 했어요=HABITUAL+PAST@past-habit-with(-곤_했다) .
      also:
        - (S T Tb O) V
        - (S Tb O) V ~T
        - 예전에는 매일 플루트를 불곤 했어요.
        - 예전에는 플루트를 매일 불곤 했어요.
        - 저 예전에는 매일 플루트를 불곤 했어요.
      not: 불곤 했어요 > 불었곤 했어요 / 불어곤 했어요 / 불곤 있었어요 @past-habit-with(-곤_했다)
    past-habits.2:
      say: S 실바_선생님=mr-silva ~은=TOPIC | T [ 예전에=formerly:예전에 ] | O 선박=ship 엔진=engine ~을=OBJECT | V 설계하셨었어요=design-verb+PAST_PERFECT+HONORIFIC@past-habit-with(-었었-) .
      also: (S T O) V
    past-habits.3:
      say: S [ 우리=we ] | T [ 예전에=formerly:예전에 ] | P 폭포=waterfall 근처=near ~에서=at | V 수영하곤=swim 했지=HABITUAL+PAST@past-habit-with(-곤_했다) .
      also: (S T P) V
      not: 수영하곤 했지 > 수영했곤 했지 / 수영해곤 했지 / 수영하곤 있었지 @past-habit-with(-곤_했다)
    past-habits.4:
      say: T [ 예전에=formerly:예전에 ] | O 엽서=postcard [ ~를=OBJECT ] | V 모으곤=collect 하셨어요=HABITUAL+PAST+HONORIFIC@past-habit-with(-곤_했다) ?
      also: O T V
      not: 모으곤 하셨어요 > 모으곤 하세요 @tense-matches-time / 모았곤 하셨어요 @past-habit-with(-곤_했다) / 모으곤 했니 @form-matches-listener
    past-habits.5:
      say: S [ 저희=our:저희>my ] 부모님=parent:부모님 ~은=TOPIC | T 예전에=formerly:예전에@past-habit-with(예전에는) [ ~는=CONTRAST ] | O 문=door [ ~을=OBJECT ] | V 잠그지=lock 않으셨어요=not:않다+PAST+HONORIFIC .
      also: (S T O) V
    start-stop-become.1:
      say: S 미아=mia ~는=TOPIC | P 헬스장=gym [ ~에=to:에 ] | V 다니기=go:다니다 시작했어요=start+PAST@start-stop-with(-기_시작하다) .
      also: P S V
      not: 다니기 > 다녀 / 다니는 / 다닐 @start-stop-with(-기_시작하다)
    start-stop-become.2:
      say: S [ 너희=your:너희 ] 딸=daughter [ ~은=TOPIC ] | T 이제=now:이제>stop-doing@new-situation(이제) | Tb 밤=night ~에=at:에 | O 기침=cough:기침 [ ~을=OBJECT ] | V 안=not>stop-doing 해=do ?
      also:
        - ((S T Tb) O / S (T Tb O)) V
        - 너희 딸 이제 밤에 기침은 안 해?
    start-stop-become.3:
      say: S 니나=nina ~는=TOPIC | T 졸업=graduation 후에=after | C 연구원=researcher [ ~이=SUBJECT@fixed-pair(이/가,되다) ] | V 되고=become@become-with(되다) 싶어_해요=want:싶어_하다 .
      also:
        - T S C V
        - 니나가 졸업 후에 연구원이 되고 싶어 해요.
        - 졸업 후에 니나가 연구원이 되고 싶어 해요.
      not: ~이 > ~을 / ~에 @fixed-pair(이/가,되다) / ~가 @form-by-previous-sound(이)
    start-stop-become.4:
      say: S [ 저=i:저 ~는=TOPIC ] | O2 수염=beard [ ~을=OBJECT ] | V2 기르고=grow:기르다 싶어서=want:싶다+because | O 면도=shave:면도 [ ~를=OBJECT ] | V 그만뒀어요=stop-doing+PAST@start-stop-with(그만두다) .
      also: (S O2-V2 O) V
    start-stop-become.5:
      say: S 이=this 지역=region [ ~의=of ] 기후=climate ~가=SUBJECT | M [ 점점=more:점점 ] | V 건조해지고=dry+become@become-with(-아지다/어지다) 있어요=PROGRESSIVE .
      also: M S V
      not: 건조해지고 > 건조하지고 / 건조한지고 / 건조해되고 @become-with(-아지다/어지다)
    story.1:
      say: S 실바_선생님=mr-silva ~은=TOPIC | P 분수=fountain 옆=next-to ~에서=at | M 아내=wife ~와=with:와 | V 춤추곤=dance 했어요=HABITUAL+PAST .
    story.2:
      say: S2 아내=wife>she ~가=SUBJECT | V2 세상을_떠난=die:세상을_떠나다 | L2 후에=after ~는=TOPIC | P3 그곳=there:그곳 ~에=to:에 | V3 발길을_끊었고=stop-doing:발길을_끊다+go+and | V 외로워졌어요=lonely+become+PAST .
    story.3:
      say: T 어느=one:어느 일요일=sunday , | S 오마르=omar ~가=SUBJECT | O2 실바_선생님=mr-silva>he ~을=OBJECT | P2 그곳=there:그곳 ~에=to:에 | V2 모시고_가서=take-somewhere:모시고_가다+and | S3 그분=he:그분 ~의=of 아내=wife>her ~가=SUBJECT | V3 가장_좋아하던=favorite+PAST | O 노래=song ~를=OBJECT | V 연주하기=play-music 시작해요=start .
      clauses: 3=in-O
    story.4:
      say: S2 오마르=omar ~의=of 어린=small:어리다 딸=daughter ~이=SUBJECT | O2 실바_선생님=mr-silva ~의=of 손=hand ~을=OBJECT | V2 붙잡고=grab+and , | S 둘=two>they ~은=TOPIC | V 춤을_춰요=dance .
    story.5:
      say: S 제=my:제 아내=wife ~도=also | O 제=my:제 발=foot ~을=OBJECT | V 밟곤=step-verb 했지요=HABITUAL+PAST !
  questions:
    - 실바 선생님과 아내는 어디에서 춤추곤 했어요? | 분수 옆에서. | 다리 위에서. | 정원에서.
    - 지금은 누가 실바 선생님과 춤을 춰요? | 오마르의 딸. | 오마르의 아내. | 오마르의 어머니.

the-news:
  title: 뉴스
  patterns:
    what-was-done:
      name: 무엇이 어떻게 되었는지 말하기
      shape:
        - S V+됐어요
        - S M+(으)로 V+됐어요
      notes: passive-with(-되다) passive-with(-받다) subject-marker(이/가)
      forms:
        - 발견하다 → 발견되다
        - 경고하다 → 경고받다
        - 싣다 → 실리다
    people-in-general:
      name: 사람들이 흔히 하는 일 말하기
      shape:
        - P+에서는 O V
        - 사람들은 O V
      notes: left-unsaid people-in-general-with(사람들) present-for-habit
  sentences:
    what-was-done.1:
      say: S 오래된=old 다리=bridge ~가=SUBJECT | M 폭풍=storm ~으로=by:로 | V 파손됐어요=damage-verb:파손되다+PASSIVE+PAST@passive-with(-되다) .
      also: M S V
      not: ~으로 파손됐어요 > ~으로 파손했어요 / ~으로 파손받았어요 @passive-with(-되다) / ~로 파손됐어요 @form-by-previous-sound(으로)
    what-was-done.2:
      say: T 어제=yesterday | P 국경=border ~에서=at | S 남자=man 두=two 명=CLASSIFIER ~이=SUBJECT | V 체포됐어요=arrest:체포되다+PASSIVE+PAST@passive-with(-되다) .
      also:
        - (T P S) V
        - 어제 국경에서 남자 두 명 체포됐어요.
    what-was-done.3:
      say: S 도서관=library ~은=TOPIC | T 내년=next+year [ ~에=in ] | V 재건될=rebuild:재건되다+PASSIVE@passive-with(-되다) 거예요=FUTURE .
      also: T S V
      not: 재건될 거예요 > 재건됐어요 @tense-matches-time / 재건받을 거예요 / 재건하될 거예요 @passive-with(-되다)
    what-was-done.4:
      say: P 동굴=cave ~에서=at | S 희귀한=rare 거미=spider ~가=SUBJECT | V 발견됐어요=discover:발견되다+PASSIVE+PAST@passive-with(-되다) .
      also: S P V
      not: ~가 발견됐어요 > ~를 발견됐어요 @subject-marker(가) / ~가 발견받았어요 / ~가 발견졌어요 @passive-with(-되다)
    what-was-done.5:
      say: S [ 저희=we:저희 ~는=TOPIC ] | M 위험=risk ~에_대해=about | V 경고받지=warn:경고받다+PASSIVE@passive-with(-받다) 못했어요=not:못하다+PAST .
      also: M S V
    people-in-general.1:
      say: P 인도=india ~에서=in:에서 [ ~는=TOPIC ] | M 여러_가지=many:여러_가지+different 향신료=spice ~로=with:로 | V 요리해요=cook@present-for-habit .
      notes: left-unsaid
      also: M P V
      not: ~에서 ~는 > ~는 ~에서 @word-before-word(에서,는) / ~에 ~는 @action-place-marker(에서) / ~에서 ~은 @form-by-previous-sound(는)
    people-in-general.2:
      say: S 사람들=people@people-in-general-with(사람들) ~은=TOPIC | O 엄청난=huge 양=amount ~의=of 음식=food ~을=OBJECT | V 낭비해요=waste .
      also: O S V
      not: ~은 > ~는 @form-by-previous-sound(은) / ~에 / ~에서 @topic-marker(은)
    people-in-general.3:
      say: O 기사_제목=headline [ ~을=OBJECT ] | M 다=every:다 | V 믿으면=believe+if 안=not 돼요=may-allowed>should@negative-command-with(-(으)면_안_되다) .
      notes: left-unsaid
      not: 믿으면 안 돼요 > 믿면 안 돼요 @form-by-previous-sound(-으면) / 믿으면 안 해요 / 믿으면 못 돼요 @negative-command-with(-(으)면_안_되다)
    people-in-general.4:
      say: P 여기=here ~에서=at [ ~는=TOPIC ] | T 보통=normally | O 결혼=wedding:결혼 [ ~을=OBJECT ] | M 어떻게=how | V 축하해요=celebrate@present-for-habit ?
      notes: left-unsaid
      also:
        - ((P T O) M / (P T) M O) V
        - 여기는 보통 결혼을 어떻게 축하해요?
    people-in-general.5:
      say: P 해안=coastal 마을=village ~에서=in:에서 [ ~는=TOPIC ] | X 대체로=generally | O 생선=fish [ ~을=OBJECT ] | M 더=more [ 많이=much ] | V 먹어요=eat@present-for-habit .
      notes: left-unsaid
      also: ((P X O) M / (P X) M O) V
    story.1:
      say: S 사람들=people ~은=TOPIC | O 레오=leo ~의=of 진지한=serious:진지하다 경제=economy 기사=article ~를=OBJECT | T 좀처럼=rarely | V 읽지=read 않아요=not:않다 .
    story.2:
      say: T 어느_날=one-day | S 레오=leo>he ~는=TOPIC | O3 앵무새=parrot ~를=OBJECT | V3 구조하려고=rescue+so-that | P2 나무=tree ~에=to:에 | V2 올라갔다가=climb+and | V 내려오지=descend 못해요=not:못하다+can .
      clauses: 3=under-2
    story.3:
      say: S2 앵무새=parrot ~는=TOPIC | P2 집=home ~으로=to | V2 날아가지만=fly:날아가다+but | S 레오=leo ~는=TOPIC | E 소방관들=firefighter+PLURAL ~에게=by:에게@agent-with(에게) | V 구조돼요=rescue:구조되다+PASSIVE .
    story.4:
      say: T 다음=next 날=day 아침=morning , | S 레오=leo ~의=of 사진=photo ~이=SUBJECT | P 모든=every:모든 신문=newspaper ~에=in | V 실려요=print:실리다+PASSIVE .
    story.5:
      say: T 십=ten:십 년=year 만에=after:만에 | Tb 드디어=finally:드디어 | C 유명인=celebrity ~이=SUBJECT | V 됐어=become+PAST>be !
  questions:
    - 레오의 기사는 무엇에 대한 것이에요? | 경제. | 야생 동물. | 유명한 사람들.
    - 앵무새는 어떻게 돼요? | 집으로 날아가요. | 소방관들에게 잡혀요. | 나무에 그대로 있어요.

guessing:
  title: 추측하기
  patterns:
    what-may-be:
      name: 그럴지도 모르는 일 말하기
      shape:
        - S V+(으)ㄹ지도 몰라요
        - S V+(으)ㄹ 수도 있어요
      notes: possibility-with(-(으)ㄹ지도_모르다) possibility-with(-(으)ㄹ_수도_있다)
      forms:
        - 있다 → 있을지도 몰라요
        - 오다 → 올 수도 있어요
    must-or-seems:
      name: 틀림없는 일과 그래 보이는 일 말하기
      shape:
        - S V+겠어요
        - S V+는/(으)ㄴ 게 틀림없어요
        - S V+는/(으)ㄴ 것 같아요
      notes: deduction-with(-겠-) deduction-with(게_틀림없다) seeming-with(것_같다)
      forms:
        - 있다 → 있는 것 같아요
        - 싸다 → 싼 것 같아요
        - 가짜이다 → 가짜인 게 틀림없어요
  sentences:
    what-may-be.1:
      say: S 열쇠=key [ ~가=SUBJECT ] | P [ 당신=your:당신 ] 배낭=backpack ~에=in | V 있을지도=be:있다+may 몰라=may@possibility-with(-(으)ㄹ지도_모르다) .
      also: P S V
      not: 있을지도 몰라 > 있지도 몰라 / 있어지도 몰라 @possibility-with(-(으)ㄹ지도_모르다) / 있을지도 알아 @fixed-pair(-을지도,모르다)
    what-may-be.2:
      say: S 가벼운=mild 감염=infection ~이=SUBJECT | V 있을=exist>have 수도=may:수도_있다@possibility-with(-(으)ㄹ_수도_있다) 있어요=may:수도_있다+PART .
      not: 있을 수도 있어요 > 있어 수도 있어요 / 있을 수도 몰라요 / 있을 수도 해요 @possibility-with(-(으)ㄹ_수도_있다)
    what-may-be.3:
      say: T 오늘_밤=tonight [ ~에=in ] | S 눈보라=snowstorm [ ~가=SUBJECT ] | V 칠지도=hit>exist 몰라요=may@possibility-with(-(으)ㄹ지도_모르다) .
      also: S T V
      not: 칠지도 몰라요 > 치지도 몰라요 / 칠지도 있어요 @possibility-with(-(으)ㄹ지도_모르다) / 치을지도 몰라요 @form-by-previous-sound(-ㄹ지도)
    what-may-be.4:
      say: S2 독=poisonous:독 [ ~이=SUBJECT ] | V2 있을=be:있다 수도=may:수도_있다@possibility-with(-(으)ㄹ_수도_있다) 있으니까=may:수도_있다+because | O 그=that 버섯=mushroom [ ~은=TOPIC ] | V 먹지=eat 마=not:말다+IMPERATIVE .
      also:
        - O S2 V2 V
        - O V , S2 V2
    what-may-be.5:
      say: S [ 우리=we ] | T 해_지기=sunset:해가_지다 전에=before | P 항구=harbor ~에=at:에 | V 도착하지=reach 못할지도=not:못하다+may 몰라=may@possibility-with(-(으)ㄹ지도_모르다) .
      also: (S T P) V
    must-or-seems.1:
      say: S 따님=daughter:따님+HONORIFIC ~이=SUBJECT | M 정말=very:정말 | V 자랑스러우시겠어요=proud+must-deduction@deduction-with(-겠-) .
      also: M S V
      not: 자랑스러우시겠어요 > 자랑스럽시겠어요 @stem-changes(자랑스럽다) / 자랑스럽겠시어요 @word-before-word(-시-,-겠-) / 자랑스럽겠다 @form-matches-listener
    must-or-seems.2:
      say: S 노박_사장님=ms-novak ~은=TOPIC | M 제=my:제 발전=progress ~에=with:에 | V 만족하시는=satisfied+HONORIFIC 것=NOMINALIZER 같아요=seem@seeming-with(것_같다) .
      also: M S V
    must-or-seems.3:
      say: P 이=this 계산=calculation ~에=in | S 실수=mistake [ ~가=SUBJECT ] | V 있는=exist 게=NOMINALIZER 틀림없어요=must-deduction@deduction-with(게_틀림없다) .
      also: S P V
      not: 있는 게 > 있다 게 / 있어 게 @verb-form-before(게,ATTRIBUTIVE) / 있는 @word-needed(게)
    must-or-seems.4:
      say: A 이=this 호텔=hotel [ ~은=TOPIC ] | S 가격=price [ ~이=SUBJECT ] | V 적당한=reasonable 것=NOMINALIZER 같아요=seem@seeming-with(것_같다) .
      also: 이 호텔 가격은 적당한 것 같아요.
      not: 적당한 것 > 적당하는 것 @form-of-word(적당하다,적당한) / 적당해 것 @verb-form-before(것,ATTRIBUTIVE) / 적당한 @word-needed(것)
    must-or-seems.5:
      say: S 이=this 팔찌=bracelet ~는=TOPIC | V2 아주=very 싸니까=cheap+so | C 가짜=fake | V ~인=be 게=NOMINALIZER 틀림없어요=must-deduction@deduction-with(게_틀림없다) .
      also:
        - V2 S C V
        - 이 팔찌 아주 싸니까 가짜인 게 틀림없어요.
    story.1:
      say: S 사라=sara ~는=TOPIC | P2 집=home ~에=to:에 | V2 와서=come+and | P 탁자=table 위=on ~에서=at | O 이상한=strange 검은색=black 물체=object ~를=OBJECT | V 발견해요=find:발견하다 .
    story.2:
      say: C2 오마르=omar ~의=of 화산=volcano 수업=lesson ~에=for:에 쓸=use 돌=rock | V2 ~일지도=be 모른다고=may+QUOTATIVE | V 생각해요=think .
      clauses: 2=O
    story.3:
      say: S 이거=this:이거 | C 백만=million 년=year ~은=EMPHASIS | V 된=become>be 게=NOMINALIZER 틀림없어=must-deduction !
    story.4:
      say: S 오마르=omar ~는=TOPIC | V2 민망한=embarrassed 듯=seem:듯 | M 조용히=quietly | P 그=it:그 위=on ~에=in | O 초=candle ~를=OBJECT | V 꽂아요=put:꽂다 .
    story.5:
      say: S 사라=sara ~는=TOPIC | R2 오마르=omar>he ~에게=to:에게 | V2 입_맞추고=kiss+and | O 자기=own 생일=birthday 케이크=cake 한=one 조각=piece ~을=OBJECT | M 용감하게=bravely | V 먹어요=eat .
  questions:
    - 사라는 그 물체가 무엇이라고 생각해요? | 돌. | 모자. | 장난감.
    - 그 물체는 사실 무엇이에요? | 케이크. | 전등. | 식빵.

obstacles:
  title: 걸림돌
  patterns:
    too-or-enough:
      name: 지나치거나 충분한 정도 말하기
      shape:
        - S … V+기에는 너무 V
        - S … V+(으)ㄹ 만큼 V
      notes: too-much-with(너무) enough-with(-(으)ㄹ_만큼)
      forms:
        - 다니다 → 다니기에는
        - 자르다 → 자를 만큼
    against-expectation:
      name: 그런데도 그렇다고 말하기
      shape:
        - (비록) S V+지만 … V
        - S V+는데도 … V
      notes: although-with(-지만) although-with(-는데도)
      forms:
        - 있다 → 있지만, 있는데도
        - 작다 → 작지만, 작은데도
  sentences:
    too-or-enough.1:
      say: S 이=this 길=street:길 ~은=TOPIC | S2 버스=bus ~가=SUBJECT | V2 다니기에=pass:다니다+for [ ~는=CONTRAST ] | M 너무=too@too-much-with(너무) | V 좁아요=narrow .
      also: S2 V2 S M V
      not: 다니기에 > 다녀에 / 다니다에 / 다니는에 @action-as-noun-with(-기)
    too-or-enough.2:
      say: S 칼=knife ~이=SUBJECT | O2 파인애플=pineapple [ ~을=OBJECT ] | V2 자를=cut | L2 만큼=enough:만큼@enough-with(-(으)ㄹ_만큼) | V 날카롭지=sharp 않아요=not:않다 .
      also: O2 V2 L2 S V
      not: 자를 만큼 > 자르기 만큼 / 잘라 만큼 @enough-with(-(으)ㄹ_만큼) / 만큼 자를 @linker-last
    too-or-enough.3:
      say: A [ 저=i:저 ~는=TOPIC ] | O2 체스=chess [ ~를=OBJECT ] | V2 둘=play:두다 | L2 만큼=enough:만큼@enough-with(-(으)ㄹ_만큼) | S 인내심=patience ~이=SUBJECT | V 많지=much:많다>have 않아요=not:않다 .
      also:
        - (A O2-V2-L2 S) V
        - 저는 체스를 둘 만큼 인내심 많지 않아요.
    too-or-enough.4:
      say: P 바다=ocean ~에=in | S 플라스틱=plastic ~이=SUBJECT | M 너무=too@too-much-with(너무) | V 많아요=much:많다>much+exist .
      also: (S P M / P M S) V
    too-or-enough.5:
      say: S 아드님=son:아드님+HONORIFIC ~이=SUBJECT | M2 혼자=alone | V2 여행할=travel | L2 만큼=enough:만큼@enough-with(-(으)ㄹ_만큼) | V 컸나요=grow-up:크다+PAST+QUESTION>old ?
      also: M2 V2 L2 S V
      not: 여행할 만큼 > 여행하다 만큼 / 여행해 만큼 / 여행하기 만큼 @enough-with(-(으)ㄹ_만큼)
    against-expectation.1:
      say: L2 [ 비록=although ] | S2 길=path ~이=SUBJECT | V2 가팔랐지만=steep+PAST+although@although-with(-지만) | S [ 우리=we ~는=TOPIC ] | P 꼭대기=top ~에=at:에 | V 도착했어=reach+PAST .
      also:
        - ((L2 S2) V2 (S P) / S (L2 S2) V2 P) V
        - 비록 길이 가팔랐지만 우리 꼭대기에 도착했어.
      not: 가팔랐지만 > 가팔라서 / 가팔랐으니까 @fixed-pair(비록,-지만) / 가파르었지만 @stem-changes(가파르다)
    against-expectation.2:
      say: A [ 그_사람=she:그_사람 ~은=TOPIC ] | S2 재능=talent ~이=SUBJECT | V2 있는데도=exist+although>talented+although@although-with(-는데도) | S 자신감=confidence ~이=SUBJECT | M [ 별로=much:별로 ] | V 없어요=not:없다+have .
      also:
        - (A S2-V2) (S M) V
        - 재능은 있는데도 자신감이 별로 없어요.
        - 재능이 있는데도 자신감은 별로 없어요.
      not: 있는데도 > 있은데도 / 있어데도 / 있다데도 @although-with(-는데도)
    against-expectation.3:
      say: O2 스트레스=stress>stressful [ ~를=OBJECT ] | T2 자주=often | V2 받지만=get+although>stressful+although@although-with(-지만) | S [ 저=i:저 ~는=TOPIC ] | O [ 제=my:제 ] 직업=profession ~을=OBJECT | V 사랑해요=love .
      also:
        - ((O2 T2) V2 (S O) / S (O2 T2) V2 O) V
        - 저는 제 직업을 사랑해요, 스트레스를 자주 받지만.
        - 스트레스는 자주 받지만 제 직업을 사랑해요.
    against-expectation.4:
      say: S [ 두_사람=they:두_사람 ~은=TOPIC ] | T2 자주=often | V2 다투지만=argue+although@although-with(-지만) | O 서로=each-other [ ~를=OBJECT ] | V 존중해요=respect-verb .
      also:
        - T2 V2 S O V
        - 두 사람은 서로 자주 다투지만 존중해요.
      not: 다투지만 > 다퉈지만 / 다투는지만 / 다퉈요지만 @form-of-word(다투다,다투지만)
    against-expectation.5:
      say: S2 [ 제가=i:저+SUBJECT ] | O2 헬멧=helmet [ ~을=OBJECT ] | V2 쓰고=wear:쓰다 있었는데도=DURATIVE+PAST+although@although-with(-는데도) | S [ 그_사람=he:그_사람 ~은=TOPIC ] | O [ 저=i:저 ~를=OBJECT ] | V 알아봤어요=recognize+PAST .
      also: (S2-O2-V2 S O) V
    story.1:
      say: S 톰=tom ~의=of 식당=restaurant ~은=TOPIC | O2 니나=nina ~의=of 생일=birthday 파티=party ~를=OBJECT | V2 하기에=do+for ~는=CONTRAST | V 너무=too 작아요=small .
    story.2:
      say: S2 음식=food ~은=TOPIC | M2 모두=everyone ~가=SUBJECT 먹을=eat 만큼=enough:만큼 | V2 있지만=exist+although>have+although | S 의자=chair ~는=TOPIC | M 열두=twelve 개=CLASSIFIER ~밖에=only:밖에@negative-concord(밖에) | V 없어요=not:없다+have .
    story.3:
      say: S 실바_선생님=mr-silva ~은=TOPIC | O2 시끄러운=loud 음악=music ~을=OBJECT | V2 싫어하는데도=hate+although | O 정원=garden ~을=OBJECT | M 선뜻=generously:선뜻 | V 내줘요=offer:내주다 .
    story.4:
      say: T 자정=midnight ~에=at:에 | S2 학생들=student+PLURAL ~은=TOPIC | V3 너무=too 피곤해서=tired+so | V2 춤추지=dance 못하고=not:못하다+can+and , | S 음악=music ~도=also | V 멈춰요=stop .
      clauses: 3=under-2
    story.5:
      say: O 한=one 곡=song:곡 ~만=only 더=more , | M 조금=a-little 더=more 크게=loudly | V 부탁해요=ask-request>please !
  questions:
    - 톰에게 무엇이 부족해요? | 의자. | 음식. | 접시.
    - 자정에 누가 음악을 더 듣고 싶어 해요? | 실바 선생님. | 니나. | 학생들.
