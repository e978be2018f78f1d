imagining:
  title: 상상하기
  patterns:
    unreal-condition:
      name: 다른 상황 상상하기
      shape:
        - S V+다면 … V+(으)ㄹ 텐데요
        - S V+다면 … V+(으)ㄹ 거예요
      notes: unreal-condition-with(-다면) unreal-result-with(-(으)ㄹ_텐데)
      forms:
        - 많다 → 많다면
        - 사라지다 → 사라진다면
        - 부자이다 → 부자라면
    making-wishes:
      name: 바람 말하기
      shape: S V+았으면/었으면 좋겠어요
      notes: wish-with(-았으면/었으면_좋겠다) past-form-for-unreal
      forms:
        - 있다 → 있었으면 좋겠어요
        - 오다 → 왔으면 해요
  sentences:
    unreal-condition.1:
      say: S2 시간=time ~이=SUBJECT | M2 [ 더=more ] | V2 있다면=exist+if>have+if@unreal-condition-with(-다면) | O 다른=other 언어=language [ ~를=OBJECT ] | V 배울=learn 텐데요=CONDITIONAL@unreal-result-with(-(으)ㄹ_텐데) .
      also: M2 S2 V2 O V
      not: 배울 텐데요 > 배우는 텐데요 / 배워 텐데요 / 배운 텐데요 @unreal-result-with(-(으)ㄹ_텐데)
    unreal-condition.2:
      say: S2 [ 오빠=older-brother>you ~가=SUBJECT ] | C2 백만장자=millionaire | V2 ~라면=be+if@unreal-condition-with(-라면) | O 뭘=what:뭐+OBJECT | V 할=do 거야=FUTURE ?
      not: ~라면 > ~다면 / ~는다면 / ~으면 @form-of-word(이다,(이)라면)
    unreal-condition.3:
      say: S2 [ 우리=our ] 월급=salary ~이=SUBJECT | V2 [ 더=more ] 많다면=much:많다+if>high+if@unreal-condition-with(-다면) | O 더=more 큰=big 아파트=apartment ~를=OBJECT | V 살=buy 텐데요=CONDITIONAL .
      not: 많다면 > 많는다면 / 많라면 / 많아다면 @form-of-word(많다,많다면)
    unreal-condition.4:
      say: S2 이=this 터널=tunnel [ ~의=of ] 조명=lighting ~이=SUBJECT | V2 [ 더=more ] 좋다면=good+if@unreal-condition-with(-다면) | S 자전거_이용자들=cyclist+PLURAL ~이=SUBJECT | C 더=more 안전하다고=safe+QUOTATIVE | V 느낄=feel 거예요=PRESUMPTIVE .
      also: S S2 V2 C V
    unreal-condition.5:
      say: S2 벌=bee ~이=SUBJECT | V2 사라진다면=disappear+if@unreal-condition-with(-ㄴ다면) | S 많은=many 식물=plant [ 종=species ] ~이=SUBJECT | V 살아남지=survive 못할=not:못하다 거예요=PRESUMPTIVE .
      also: S S2 V2 V
      not: 사라진다면 > 사라지다면 / 사라지는다면 / 사라져다면 @form-of-word(사라지다,사라진다면)
    making-wishes.1:
      say: T2 아침=morning ~에=in | S2 기운=energy:기운 [ ~이=SUBJECT ] | M2 [ 더=more ] | V2 있었으면=exist+if>have@past-form-for-unreal | V 좋겠어요=good>wish@wish-with(-었으면_좋겠다) .
      also: (T2 S2 M2) V2 V
      not: 있었으면 좋겠어요 > 있었면 좋겠어요 @form-by-previous-sound(-으면) / 있었으면 원해요 / 있었고 좋겠어요 @wish-with(-었으면_좋겠다)
    making-wishes.2:
      say: S2 룸메이트=roommate ~가=SUBJECT | O2 코=nose>snore [ ~를=OBJECT ] | M2 그렇게=so-degree 크게=loudly | V2 골지=snore 않았으면=not:않다+if | V 좋겠어요=good>wish@wish-with(-았으면_좋겠다) .
      also:
        - (S2 O2 M2) V2 V
        - 룸메이트가 그렇게 코를 크게 골지 않았으면 좋겠어요.
      not: 않았으면 > 않었으면 @vowel-harmony / 않았면 @form-by-previous-sound(-으면) / 없었으면 @negation-with(-지_않다)
    making-wishes.3:
      say: S 사라=sara ~는=TOPIC | S2 병원=hospital 일정=schedule ~이=SUBJECT | V2 [ 더=more ] 유연했으면=flexible+if@past-form-for-unreal | V 해요=do>wish@wish-with(-았으면/었으면_하다) .
    making-wishes.4:
      say: S2 오빠=older-brother>you ~도=also | M2 우리=we ~랑=with:랑 [ 같이=together:같이 ] | O2 이=this 무지개=rainbow [ ~를=OBJECT ] | V2 볼=see 수=can 있었으면=can+if | V 좋겠어=good>wish@wish-with(-었으면_좋겠다) .
      also:
        - (S2 M2 O2) V2 V
        - 오빠도 우리랑 이 무지개를 같이 볼 수 있었으면 좋겠어.
        - (M2 O2) V2 V ~S2
      not: 있었으면 좋겠어 > 있었으면 좋아해 / 있었으면 원해 @wish-with(-었으면_좋겠다) / 있었으면 좋겠습니다 @form-matches-listener
    making-wishes.5:
      say: P2 조용한=quiet 교외=suburb ~에=in | V2 살았으면=live+if@past-form-for-unreal | V3 하고=QUOTATIVE 바라실=wish+HONORIFIC | S 때=time-occasion:때>ever [ ~가=SUBJECT ] | V 있으세요=exist+HONORIFIC>ever ?
      clauses: 3=in-S 2=under-3
    story.1:
      say: S 지치고=tired:지치다+and 우울한=gloomy 톰=tom ~이=SUBJECT | P 더운=hot:덥다 주방=kitchen:주방 ~에서=at | O 감자=potato ~를=OBJECT | V 깎고=peel 있어요=PROGRESSIVE .
    story.2:
      say: M2 식당=restaurant 대신=instead-of | S2 요트=yacht ~가=SUBJECT | V2 있었으면=exist+if>have | V 좋겠어=good>wish .
    story.3:
      say: S2 요트=yacht ~가=SUBJECT | V2 있다면=exist+if>have+if | T 하루=day:하루 종일=all:종일 | O 뭐=what:뭐 | V 할=do 건데=FUTURE ?
    story.4:
      say: P2 섬=island ~까지=to:까지 | V2 타고_가서=sail:타고_가다+and | R 마을_사람들=villager+PLURAL ~한테=for:한테 | O 생선=fish 스튜=stew ~를=OBJECT | V 끓여=cook:끓이다 줄=APPLICATIVE 거야=FUTURE .
    story.5:
      say: X 축하해=congratulations , | T 방금=just | O 식당=restaurant ~을=OBJECT | M 하나=one>other 더=more>other | V 열었네=open+PAST !
  questions:
    - 톰은 상상하면서 무엇을 하고 있어요? | 감자를 깎고 있어요. | 설거지를 하고 있어요. | 빵을 굽고 있어요.
    - 톰은 섬에 간다면 무엇을 할까요? | 사람들에게 요리를 해 줄 거예요. | 해변에서 잘 거예요. | 집을 지을 거예요.

regrets:
  title: 후회
  patterns:
    unreal-past:
      name: 다른 과거 상상하기
      shape: S V+았더라면/었더라면 … V+았을/었을 거예요
      notes: unreal-past-with(-았더라면/었더라면) unreal-result-with(-았을/었을_거예요)
      forms:
        - 오다 → 왔더라면, 왔다면
        - 타다 → 탔을 거예요, 탔을 텐데
    past-mistakes:
      name: 했어야 하는 일 말하기
      shape:
        - S O V+았어야/었어야 했어요
        - S O V+지 말았어야 했어요
      notes: should-have-with(-았어야/었어야_했다) negation-with(-지_말다)
      forms:
        - 읽다 → 읽었어야 했어요
        - 하다 → 했어야 했어요
  sentences:
    unreal-past.1:
      say: M2 [ 더=more ] 일찍=early | V2 출발했더라면=leave:출발하다+PAST+if@unreal-past-with(-더라면) | O 기차=train [ ~를=OBJECT ] | V 탔을=take-transport+PAST>catch-transport 거예요=PRESUMPTIVE .
      not: 출발했더라면 > 출발하더라면 / 출발할더라면 / 출발해서라면 @unreal-past-with(-았더라면/었더라면)
    unreal-past.2:
      say: O2 레시피=recipe [ ~를=OBJECT ] | V2 따랐더라면=follow:따르다+PAST+if@unreal-past-with(-더라면) | S 팬케이크=pancake ~가=SUBJECT | V 타지=burn-intransitive 않았을=not:않다+PAST 거야=PRESUMPTIVE .
      also: S O2 V2 V
      not: 않았을 거야 > 않았는 거야 / 않았다 거야 @unreal-result-with(-았을_거야) / 않었을 거야 @vowel-harmony
    unreal-past.3:
      say: O2 다른=other 길=route:길 [ ~을=OBJECT ] | V2 골랐더라면=choose+PAST+if@unreal-past-with(-더라면) | M [ 더=more ] 빨리=quickly>soon | V 도착했을=arrive+PAST 텐데=CONDITIONAL@unreal-result-with(-(으)ㄹ_텐데) .
    unreal-past.4:
      say: S2 헬리콥터=helicopter ~가=SUBJECT | V2 오지=come 않았다면=not:않다+PAST+if@unreal-past-with(-았다면) | S 선원들=sailor+PLURAL ~은=TOPIC | V 익사했을=drown+PAST 거예요=PRESUMPTIVE .
      also: S S2 V2 V
      not: 익사했을 거예요 > 익사했는 거예요 / 익사했어 거예요 / 익사할았을 거예요 @unreal-result-with(-았을/었을_거예요)
    unreal-past.5:
      say: S2 고용주=employer ~가=SUBJECT | O2 월급=salary>pay [ ~을=OBJECT ] | M2 더=more | V2 줬더라면=give+PAST+if>pay+if@unreal-past-with(-더라면) | S [ 그_사람=she:그_사람 ~이=SUBJECT ] | V 그만뒀을까요=resign:그만두다+PAST+PRESUMPTIVE ?
      also: (S S2-(O2 M2)-V2) V
    past-mistakes.1:
      say: O 계약서=contract:계약서 [ ~를=OBJECT ] | M [ 더=more ] 꼼꼼히=carefully:꼼꼼히 | V 읽었어야=read+PAST 했어요=should:해야_하다+PAST@should-have-with(-었어야_했다) .
      also: M O V
      not: 읽었어야 > 읽었야 / 읽어야었 @should-have-with(-었어야_했다) / 읽았어야 @vowel-harmony
    past-mistakes.2:
      say: O2 이=this 약=medication [ ~을=OBJECT ] | V2 복용하시기=take-medicine+HONORIFIC | L2 전에=before | M 의사=doctor ~와=with:와 | V 상담하셨어야=consult+PAST+HONORIFIC 했어요=should:해야_하다+PAST@should-have-with(-었어야_했다) .
      also: M O2 V2 L2 V
    past-mistakes.3:
      say: O [ 우리=our ] 저금=savings [ ~을=OBJECT ] | M 전부=all:전부 | Mb 가구=furniture ~에=on:에 | V 쓰지=spend 말았어야=not:말다+PAST 했어=should:해야_하다+PAST@should-have-with(-지_말았어야_했다) .
      also:
        - (O (M Mb) / Mb O M) V
        - 우리 가구에 저금을 전부 쓰지 말았어야 했어.
      not: 쓰지 말았어야 > 써 말았어야 / 썼지 말았어야 / 쓰지 없었어야 @should-have-with(-지_말았어야_했다)
    past-mistakes.4:
      say: S 제조사=manufacturer ~는=TOPIC | R 고객들=customer:고객+PLURAL ~에게=to:에게 | M 불량=faulty 케이블=cable ~에_대해=about | V 경고했어야=warn+PAST 했어요=should:해야_하다+PAST@should-have-with(했어야_했다) .
      also:
        - (S R M) V
        - 제조사는 고객들에게 케이블 불량에 대해 경고했어야 했어요.
        - 제조사는 케이블 불량에 대해 고객들에게 경고했어야 했어요.
      not: 경고했어야 했어요 > 경고했야 했어요 / 경고했어야 있었어요 / 경고했어 했어요 @should-have-with(했어야_했다)
    past-mistakes.5:
      say: S [ 제가=i:저+SUBJECT ] | O 그분=she:그분>her [ ~의=of ] 비판=criticism ~에=to:에 | M [ 더=more ] 침착하게=calmly | V 대응했어야=respond+PAST 했을까요=should:해야_하다+QUESTION@should-have-with(했어야_했다) ?
      also: (S O M) V
    story.1:
      say: S2 실바_선생님=mr-silva ~이=SUBJECT | P2 긴=long 여행=trip ~에서=from | V2 돌아와=return 보니=see+CONVERB>find | S 정원=garden ~이=SUBJECT | M 잡초=weed ~로=with:로 | V 가득해요=full .
    story.2:
      say: X 죄송해요=sorry:죄송하다 , | O 정원=garden ~을=OBJECT | V 방치하지=neglect 말았어야=not:말다+PAST 했어요=should:해야_하다 .
    story.3:
      say: T 그때=then:그때 | S 두_사람=they:두_사람 ~은=TOPIC | P 산울타리=hedge 뒤=behind ~에서=at | O 거대한=enormous 호박=pumpkin ~을=OBJECT | V 발견해요=discover .
    story.4:
      say: S2 제가=i:저+SUBJECT | P2 여기=here | V2 있었더라면=be:있다+PAST+if | O 이것=this:이것>this+plant ~도=also | M 잡초=weed ~와=with:와 함께=together | V 뽑아_버렸을=remove:뽑아_버리다+PAST 거예요=PRESUMPTIVE .
    story.5:
      say: S2 호박=pumpkin ~은=TOPIC | O2 상=prize ~을=OBJECT | V2 받고=get+and>win+and , | S 오마르=omar ~는=TOPIC | T 이제=now:이제 | M 자랑스럽게=proudly | O 자신=self ~을=OBJECT | C 정원사=gardener ~라고=QUOTATIVE | V 불러요=call-name .
  questions:
    - 호박은 어디에서 자라고 있어요? | 산울타리 뒤에서. | 대문 옆에서. | 벤치 밑에서.
    - 호박은 왜 살아남았어요? | 오마르가 정원을 방치해서. | 오마르가 매일 물을 줘서. | 실바 선생님이 덮어 줘서.

getting-things-done:
  title: 일 맡기기
  patterns:
    having-things-done:
      name: 남에게 일 맡기기
      shape:
        - S P+에 O+을/를 맡겨요
        - S O+을/를 받아요
      notes: have-done-with(맡기다) have-done-with(받다)
      forms:
        - 수리하다 → 수리를 맡기다
        - 번역하다 → 번역을 맡기다
    making-and-letting:
      name: 하게 만들거나 하게 해 주기
      shape:
        - S O V+게 해요
        - S O V+게 해 줘요
        - S O V+지 못하게 해요
      notes: causative-with(-게_하다) permission-with(-게_해_주다)
      forms:
        - 바꾸다 → 바꾸게 해요
        - 두다 → 두게 해 줘요
  sentences:
    having-things-done.1:
      say: S [ 저=i:저 ~는=TOPIC ] | P 시장=market 근처=near 가게=store ~에=to:에 | O 노트북=laptop 수리=repair-noun>repair [ ~를=OBJECT ] | V 맡겼어요=leave-behind:맡기다+PAST>repair+CAUSATIVE@have-done-with(맡기다) .
      also: (S P O) V
      not: 수리 ~를 > 수리 ~가 @object-marker(를) / 수리해 ~를 / 수리되다 ~를 @have-done-with(수리를_맡기다)
    having-things-done.2:
      say: S [ 우리=we ~는=TOPIC ] | T 다음=next 주=week ~에=in | O 부엌=kitchen 천장=ceiling 페인트칠=paint:페인트칠하다 [ ~을=OBJECT ] | V 맡길=CAUSATIVE@have-done-with(맡기다) 거예요=FUTURE .
      also:
        - (S T O) V
        - 우리는 다음 주 부엌 천장에 페인트칠을 맡길 거예요.
        - 다음 주에 우리 부엌 천장 페인트칠을 맡길 거예요.
        - 우리 다음 주에 부엌 천장 페인트칠을 맡길 거예요.
        - 다음 주에는 부엌 천장 페인트칠을 맡길 거예요.
        - 우리는 다음 주 부엌 천장 페인트칠을 맡길 거예요.
        - 다음 주 우리는 부엌 천장 페인트칠을 맡길 거예요.
      not: ~을 맡길 > ~이 맡길 / ~에게 맡길 @object-marker(을) / ~을 맡기 @future-with(-(으)ㄹ_거예요)
    having-things-done.3:
      say: O 졸업장=diploma 영어=english 번역=translate [ ~은=TOPIC ] | P 어디=where [ ~에=to:에 ] | V 맡길=CAUSATIVE@have-done-with(맡기다) 수=can 있어요=can+PART ?
      also:
        - P O V
        - 졸업장은 어디에 영어 번역 맡길 수 있어요?
    having-things-done.4:
      say: T 겨울=winter [ ~이=SUBJECT 오기=come ] 전에=before | O 굴뚝=chimney 청소=clean-verb [ ~를=OBJECT ] | V 맡기시는=CAUSATIVE+HONORIFIC@have-done-with(맡기다) 게_좋겠어요=should .
      also: O T V
    having-things-done.5:
      say: S 노박_사장님=ms-novak ~은=TOPIC | O 콘퍼런스=conference ~에=for:에 쓸=use>for 새=new 안내_책자=brochure 인쇄=print ~를=OBJECT | V 맡기셨어요=CAUSATIVE+PAST+HONORIFIC@have-done-with(맡기다) .
      also:
        - O S V
        - 노박 사장님은 콘퍼런스에 쓸 새 안내 책자를 인쇄 맡기셨어요.
        - 콘퍼런스에 쓸 새 안내 책자를 노박 사장님은 인쇄 맡기셨어요.
      not: 인쇄 ~를 > 인쇄 ~가 @object-marker(를) / 인쇄된 ~을 / 인쇄하다 ~를 @have-done-with(인쇄를_맡기다)
    making-and-letting.1:
      say: S 고객=client ~이=SUBJECT | R [ 우리=we ~에게=to:에게 ] | O 디자인=design ~을=OBJECT | M 세=three 번=time-occasion | V 바꾸게=change 했어요=CAUSATIVE+PAST@causative-with(-게_하다) .
      also:
        - (S R O M) V
        - 고객이 우리에게 디자인 세 번 바꾸게 했어요.
      not: 바꾸게 했어요 > 바꿔 했어요 / 바꾸다 했어요 / 바꾸기 만들었어요 @causative-with(-게_하다)
    making-and-letting.2:
      say: S 주인아주머니=landlady ~는=TOPIC | O [ 제=my:제 ] 자전거=bicycle [ ~를=OBJECT ] | P 지하_창고=cellar ~에=in | V 보관하게=keep-store 해_줘요=let@permission-with(-게_해_주다) .
      also:
        - (S O P) V
        - 제 주인아주머니는 자전거를 지하 창고에 보관하게 해 줘요.
        - 제 주인아주머니는 지하 창고에 자전거를 보관하게 해 줘요.
      not: 보관하게 > 보관하기 / 보관하는 / 보관할 @permission-with(-게_해_주다)
    making-and-letting.3:
      say: S 이=this 멜로디=melody ~는=TOPIC | T 항상=always | O 아내=wife ~를=OBJECT | V 생각나게=remember:생각나다>think 해요=CAUSATIVE@causative-with(-게_하다) .
      also: (S T O) V
    making-and-letting.4:
      say: S2 [ 너희=your:너희 ] 개=dog ~가=SUBJECT | O2 러그=rug [ ~를=OBJECT ] | V2 물어뜯지=chew:물어뜯다 못하게=not:못하다+CONVERB@causative-with(-지_못하게_하다) | V 해=do>let 줘=please:주다+IMPERATIVE .
      also:
        - O2 S2 V2 V
        - 너희 개 러그를 물어뜯지 못하게 해 줘.
        - 너희 개가 러그를 물어뜯지 못하게 해.
      not: 물어뜯지 못하게 > 물어뜯게 못하지 / 물어뜯지 못하기 / 물어뜯어 못하게 @causative-with(-지_못하게_하다)
    making-and-letting.5:
      say: S 사라=sara ~와=and:와 오마르=omar ~는=TOPIC | T 어제=yesterday | S2 딸=daughter ~이=SUBJECT | O2 케이크=cake ~를=OBJECT | V2 장식하게=decorate+CONVERB | V 해_줬어요=let+PAST@permission-with(-게_해_주다) .
      also:
        - (S T) S2 O2 V2 V
        - S S2 T O2 V2 V
        - 오마르와 사라는 어제 딸이 케이크를 장식하게 해 줬어요.
        - 어제 오마르와 사라는 딸이 케이크를 장식하게 해 줬어요.
        - (S T) O2 S2 V2 V
    story.1:
      say: S 오마르=omar ~는=TOPIC | M 학교=school 음악회=concert:음악회 ~를=OBJECT 위해=for | O 하나뿐인=only-adj:하나뿐이다 양복=suit ~의=of 세탁=clean-verb:세탁하다 ~을=OBJECT | V 맡겨요=CAUSATIVE .
    story.2:
      say: V2 나가기=leave:나가다 | L2 전에=before | S3 딸=daughter ~이=SUBJECT | P3 자기=his:자기 무릎=lap 위=on ~에서=at | O3 체리=cherry ~를=OBJECT | V3 먹게=eat+CONVERB | V 해_줘요=let .
    story.3:
      say: P2 재킷=jacket ~에=on:에 | S2 빨간=red:빨갛다 얼룩=stain ~이=SUBJECT | V2 생기자=appear:생기다+and | S 사라=sara ~는=TOPIC | O 오마르=omar>he ~를=OBJECT | M 가만히=still-motionless | V 서_있게=stand 해요=CAUSATIVE .
    story.4:
      say: S 사라=sara>she ~는=TOPIC | M 침착하게=calmly | P 얼룩=stain 위=over ~에=in | O 튤립=tulip ~을=OBJECT | V 핀으로_꽂아요=pin-verb .
    story.5:
      say: P 음악회=concert:음악회 ~에서=at | S 동료들=colleague+PLURAL ~은=TOPIC | S2 오마르=omar>he ~가=SUBJECT | C2 이렇게=so-degree:이렇게 근사해=elegant:근사하다 | V2 보인=look-seem 적이_없다고=never:적이_없다+QUOTATIVE | V 말해요=say .
      clauses: 2=O
  questions:
    - 얼룩은 무엇 때문에 생겨요? | 체리. | 토마토 수프. | 빨간 페인트.
    - 사라는 문제를 어떻게 해결해요? | 얼룩을 가려요. | 재킷을 빨아요. | 양복을 빌려요.

cause-and-effect:
  title: 원인과 결과
  patterns:
    degree-and-result:
      name: 정도와 그 결과 말하기
      shape:
        - S 너무/하도 V+아서/어서 … V
        - S 어찌나 V+던지 … V
      notes: degree-result-with(너무_…_-아서/어서) fixed-pair(어찌나,-던지)
    growing-together:
      name: 함께 변하는 두 가지 말하기
      shape:
        - V+(으)ㄹ수록 … V
        - V+(으)면 V+(으)ㄹ수록 … V
      notes: in-step-with(-(으)ㄹ수록) become-with(-아지다/어지다)
      forms:
        - 크다 → 클수록
        - 많다 → 많을수록
        - 하다 → 하면 할수록
  sentences:
    degree-and-result.1:
      say: S2 수프=soup ~가=SUBJECT | M2 너무=so-degree:너무 | V2 짜서=salty+so@degree-result-with(너무_…_-아서) | S 아무도=nobody | V 먹을=eat 수=can 없었어요=not:없다+PAST .
      also: (S (S2 M2)-V2) V
      not: 짜서 > 짰서 @linking-verb-form(-아서) / 짜어서 @vowel-harmony / 짠_것을 @degree-result-with(너무_…_-아서)
    degree-and-result.2:
      say: S2 안개=fog ~가=SUBJECT | M2 하도=so-degree:하도 | V2 짙어서=dense+so@degree-result-with(하도_…_-어서) | S [ 우리=we ~는=TOPIC ] | O 다리=bridge ~를=OBJECT | V 볼=see 수=can 없었어요=not:없다+PAST .
      also: ((S2 M2)-V2 S O) V
      not: 짙어서 > 짙아서 @vowel-harmony / 짙지만 / 짙으려고 @fixed-pair(하도,-어서)
    degree-and-result.3:
      say: S2 그분=she:그분 ~이=SUBJECT | M2 어찌나=so-degree:어찌나 자신_있게=confidently | V2 말씀하시던지=speak:말씀하다+so@degree-result-with(어찌나_…_-던지) | S 투자자들=investor+PLURAL ~은=TOPIC | O 모든=every:모든 말=word:말 ~을=OBJECT | V 믿었어요=believe+PAST .
      also:
        - ((S2 M2)-V2 S) O V
        - 그분은 어찌나 자신 있게 말씀하시던지 투자자들이 모든 말을 믿었어요.
        - S2 M2 V2 O S V
        - M2 V2 (S O) V ~S2
        - 어찌나 자신 있게 말씀하시던지 투자자들이 모든 말을 믿었어요.
      not: 말씀하시던지 > 말씀하시든지 / 말씀하시면 / 말씀하시지만 @fixed-pair(어찌나,-던지)
    degree-and-result.4:
      say: S2 하루=day:하루 ~가=SUBJECT | M2 너무=such:너무 | V2 고단해서=exhausting+so@degree-result-with(너무_…_-해서) | S [ 저=i:저 ~는=TOPIC ] | T 저녁_식사=dinner 중에=during:중에 | V 잠들었어요=fall-asleep+PAST .
      also: (S (S2 M2) V2 T / (S2 M2) V2 (S T)) V
    degree-and-result.5:
      say: S2 지원자=candidate ~가=SUBJECT | M2 너무=so-degree:너무 | V2 많아서=many:많다+so@degree-result-with(너무_…_-아서) | S 면접=job-interview ~이=SUBJECT | T 일주일=week:일주일 [ 내내=throughout ] | V 계속됐어요=last-verb+PAST .
      also: (S S2 M2 V2 T / (S2 M2) V2 (S T)) V
    growing-together.1:
      say: O2 연습=practice-verb [ ~을=OBJECT ] | V2@converb-before-main [ 하면=do+if ] 할수록=do+more@in-step-with(-(으)ㄹ수록) | M [ 더=more ] 자신_있게=confidently | V 말하게=speak 돼요=become .
      also:
        - 더 연습을 할수록 자신 있게 말하게 돼요.
        - 연습을 더 할수록 자신 있게 말하게 돼요.
      not: 할수록 > 하수록 / 한수록 / 해수록 @in-step-with(-(으)ㄹ수록)
    growing-together.2:
      say: S2 대출금=loan ~이=SUBJECT | V2@converb-before-main 클수록=big+more@in-step-with(-(으)ㄹ수록) | S 월=monthly:월 상환액=payment:상환액 ~이=SUBJECT | V 높아져요=high+become .
      not: 클수록 > 크을수록 @form-by-previous-sound(-ㄹ수록) / 큰수록 / 커수록 @in-step-with(-(으)ㄹ수록)
    growing-together.3:
      say: O2 눈=eye [ ~을=OBJECT ] | V2@converb-before-main [ 비비면=rub+if ] 비빌수록=rub+more@in-step-with(-(으)ㄹ수록) | M [ 더=more ] | V 가려울=itch 거예요=FUTURE .
      also: 눈을 더 비빌수록 가려울 거예요.
    growing-together.4:
      say: O2 플라스틱=plastic [ ~을=OBJECT ] | M2 덜=less | V2@converb-before-main 쓸수록=use+more>use@in-step-with(-(으)ㄹ수록) | O 환경=environment ~을=OBJECT | M 덜=less | V 해치게=harm-verb 돼=become .
      also: O2 M2 V2 M O V
    growing-together.5:
      say: S2 가뭄=drought ~이=SUBJECT | M2 [ 오래=long-time ] | V2@converb-before-main 계속될수록=last-verb+more@in-step-with(-(으)ㄹ수록) | S 밀=wheat ~은=TOPIC | V [ 더=more ] 비싸졌어요=expensive+become+PAST .
      also:
        - S S2 M2 V2 V
        - 가뭄이 더 오래 계속될수록 밀은 비싸졌어요.
        - M2 S2 V2 S V
      not: 계속될수록 > 계속됐수록 @linking-verb-form(-(으)ㄹ수록) / 계속된수록 / 계속되수록 @in-step-with(-(으)ㄹ수록)
    story.1:
      say: S2 실바_선생님=mr-silva ~의=of 고양이=cat ~가=SUBJECT | P2 소나무=pine-tree ~에=to:에 | M2 너무=so-degree:너무 높이=high-adv | V2 올라가서=climb+so | A 아무도=nobody+TOPIC | S 손=hand>reach ~이=SUBJECT | V 닿지=reach:닿다 않아요=not:않다 .
    story.2:
      say: S2 이웃들=neighbor+PLURAL ~이=SUBJECT | M2 크게=loudly | V2 소리칠수록=shout+more | S 고양이=cat>it ~는=TOPIC | P 나뭇가지=branch ~를=OBJECT 따라=along | M 더=more 멀리=far | V 기어가요=crawl .
    story.3:
      say: S 레오=leo ~는=TOPIC | P2 나무=tree ~에=to:에 | V2 올라가지만=climb+but | V3 너무=so-degree:너무 겁나서=scared+so | V 움직이지=move 못해요=not:못하다+can .
    story.4:
      say: S 고양이=cat ~는=TOPIC | V2 하품하더니=yawn+and | O3 레오=leo>he ~를=OBJECT | V3 밟고=step-verb 넘어서=over:넘다+and | O4 저녁=dinner:저녁 ~을=OBJECT | V4 먹으러=eat+so-that>for | V 내려와요=descend .
    story.5:
      say: S 실바_선생님=mr-silva ~은=TOPIC | O2 사다리=ladder ~를=OBJECT | V2 가져오고=bring+and , | R3 어떤=any 기자=journalist ~에게=to:에게 ~도=also | V3 말하지=tell 않겠다고=not:않다+QUOTATIVE | V 약속해요=promise .
      clauses: 3=O
  questions:
    - 레오는 왜 움직이지 못해요? | 무서워서. | 다쳐서. | 코트가 걸려서.
    - 결국 누구에게 사다리가 필요해요? | 레오. | 고양이. | 이웃집 아이.

in-what-order:
  title: 일의 순서
  patterns:
    earlier-past:
      name: 그보다 먼저 일어난 일 말하기
      shape:
        - V+았을/었을 때 이미 V+(으)ㄴ 뒤였어요
        - S V+았었어요/었었어요
      notes: earlier-past-with(-(으)ㄴ_뒤였다) already-with(이미)
      forms:
        - 닫다 → 닫은 뒤였어요
        - 있다 → 있었어요, 있었었어요
    time-limits:
      name: 시작되거나 끝나는 때 말하기
      shape:
        - S V+자마자 … V
        - S V+(으)ㄹ 때까지 … V
      notes: as-soon-as-with(-자마자) until-with(-(으)ㄹ_때까지)
      forms:
        - 끝나다 → 끝나자마자
        - 받다 → 받을 때까지
  sentences:
    earlier-past.1:
      say: P2 대사관=embassy ~에=at:에 | V2 도착했을=reach+PAST | L2 때=when-link [ ~는=TOPIC ] | T 이미=already | O 문=door>close [ ~을=OBJECT ] | V 닫은=close 뒤였어요=after:뒤+PAST_PERFECT@earlier-past-with(-(으)ㄴ_뒤였다) .
      also:
        - P2 V2 L2 O T V
        - 도착했을 때는 이미 대사관 문을 닫은 뒤였어요.
        - 도착했을 때는 대사관 문을 이미 닫은 뒤였어요.
      not: 닫은 > 닫을 / 닫는 / 닫기 @earlier-past-with(-(으)ㄴ_뒤였다)
    earlier-past.2:
      say: S 미아=mia ~는=TOPIC | O2 고객=client [ ~의=of ] 질문=question ~을=OBJECT | V2 오해했다는=misunderstand+PAST@earlier-past-with(했다는) | L2 걸=that-clause:것+OBJECT | V 깨달았어요=realize+PAST .
      clauses: 2=O
      also: O2 V2 L2 S V
      not: 오해했다는 > 오해했는 / 오해했은 / 오해했다 @that-clause-with(-다는_걸)
    earlier-past.3:
      say: S2 배관공=plumber ~이=SUBJECT | V2 도착했을=arrive+PAST | L2 때=when-link | S [ 우리=we ~는=TOPIC ] | T 이미=already | O 물_새는_곳=leak-noun:물_새는_곳 ~을=OBJECT | V 고친=fix 뒤였어요=after:뒤+PAST_PERFECT@earlier-past-with(-(으)ㄴ_뒤였다) .
      also:
        - (S2 V2 L2 (S T O) / S S2 V2 L2 (T O)) V
        - 배관공이 도착했을 때는 이미 물 새는 곳을 고친 뒤였어요.
        - 배관공이 도착했을 때는 물 새는 곳을 이미 고친 뒤였어요.
      not: 고친 > 고칠 / 고치는 / 고쳤는 @earlier-past-with(-(으)ㄴ_뒤였다)
    earlier-past.4:
      say: O2 생물학=biology 공부=study [ ~를=OBJECT ] | V2 시작하기=start | L2 전에=before | O 현미경=microscope [ ~을=OBJECT ] | V 써_본=use+EXPERIENTIAL 적=ever:적 [ ~이=SUBJECT ] 있었어=exist+PAST@earlier-past-with(적이_있었다) ?
      also: O O2 V2 L2 V
    earlier-past.5:
      say: S 승객들=passenger+PLURAL ~은=TOPIC | S2 소지품=belongings ~이=SUBJECT | V2 사라졌기=vanish+PAST@earlier-past-with(-었-) | L2 때문에=because | V 몹시_화났어요=furious+PAST .
      also: S2 V2 L2 S V
    time-limits.1:
      say: S2 세미나=seminar [ ~가=SUBJECT ] | V2 끝나자마자=end-verb+as-soon-as@as-soon-as-with(-자마자) | V 전화할게=call+FUTURE .
      not: 끝나자마자 > 끝날자마자 / 끝났자마자 / 끝나는자마자 @linking-verb-form(-자마자)
    time-limits.2:
      say: O 반죽=mixture:반죽 [ ~을=OBJECT ] | V2 매끄러워질=smooth+become | L2 때=when-link>until ~까지=until@until-with(-(으)ㄹ_때까지) | M 살살=gently | V 저어=stir+IMPERATIVE .
      also: (O V2-L2 M) V
      not: 매끄러워질 때 ~까지 > 매끄러워질 ~까지 @word-needed(때) / 매끄러워져 때 ~까지 / 매끄러워지기 때 ~까지 @until-with(-(으)ㄹ_때까지)
    time-limits.3:
      say: S2 지휘자=conductor ~가=SUBJECT | V2 나타나자마자=appear+as-soon-as@as-soon-as-with(-자마자) | S 청중=audience ~은=TOPIC | V 박수_치기=clap 시작했어요=begin+PAST .
      also: S S2 V2 V
      not: 나타나자마자 > 나타났자마자 / 나타난자마자 / 나타날자마자 @linking-verb-form(-자마자)
    time-limits.4:
      say: S [ 저희=we:저희 ~는=TOPIC ] | O2 대금=payment:대금 ~을=OBJECT | V2 받을=receive | L2 때=when-link>until ~까지=until@until-with(-(으)ㄹ_때까지) | O 프로젝트=project ~를=OBJECT | V 시작할=start 수=can 없습니다=not:없다+POLITE .
      also:
        - (S O2-V2-L2 O) V
        - 대금을 받을 때까지는 프로젝트를 시작할 수 없습니다.
        - 저희 대금을 받을 때까지는 프로젝트를 시작할 수 없습니다.
        - 프로젝트는 대금을 받을 때까지 시작할 수 없습니다.
    time-limits.5:
      say: S 보행자들=pedestrian+PLURAL ~은=TOPIC | S2 신호등=traffic-light ~이=SUBJECT | C2 초록색=green ~으로=to | V2 바뀔=change-intransitive>become | L2 때=when-link>until ~까지=until@until-with(-(으)ㄹ_때까지) | M 참을성_있게=patiently | V 기다렸어요=wait+PAST .
      also: (S S2-C2-V2-L2 M) V
    story.1:
      say: S 니나=nina ~는=TOPIC | T2 새벽=dawn ~에=at:에 | S2 노트북=laptop ~이=SUBJECT | M2 갑자기=suddenly | V2 고장_날=break-down | L2 때까지=until | O 논문=thesis ~을=OBJECT | V 썼어요=write+PAST>work .
    story.2:
      say: O2 백업=backup ~을=OBJECT | T2 한_번도=never | V2 해_두지=do>make 않아서=not:않다+so | V3 울면서=cry+while>tear | R 톰=tom ~에게=to:에게 | V 전화했어요=call+PAST .
    story.3:
      say: S 톰=tom>he ~은=TOPIC | O2 소식=news ~을=OBJECT | V2 듣자마자=hear+as-soon-as | O 인쇄해_둔=print 사본=copy ~을=OBJECT | V 가져왔어요=bring+PAST .
    story.4:
      say: S 니나=nina>she ~는=TOPIC | T2 일요일=sunday ~에=on:에 | R2 톰=tom>he ~에게=to:에게 | O2 초고=draft ~를=OBJECT | V2 보냈다는=send+PAST | L2 걸=that-clause:것+OBJECT | V 잊고=forget:잊다 있었어요=DURATIVE+PAST .
      clauses: 2=O
    story.5:
      say: O2 아무것도=nothing | V2 이해하지=understand 못했지만=not:못하다+but | R 손님=customer ~마다=every | M 자랑스럽게=proudly | V 보여_주고=show 있었어=PROGRESSIVE+PAST !
  questions:
    - 니나는 무엇을 잊고 있었어요? | 톰에게 초고가 있다는 것. | 비밀번호. | 시험 날짜.
    - 톰은 논문으로 무엇을 하고 있었어요? | 손님들에게 보여 줬어요. | 틀린 곳을 고쳤어요. | 그 위에 레시피를 적었어요.

making-a-case:
  title: 주장 펼치기
  patterns:
    adding-a-point:
      name: 한 가지 더 보태기
      shape:
        - S V+(으)ㄹ 뿐만 아니라 … V
        - S O+뿐만 아니라 O+도 V
      notes: not-only-with(뿐만_아니라,도)
      forms:
        - 싸다 → 쌀 뿐만 아니라
        - 했다 → 했을 뿐만 아니라
        - 아이들 → 아이들뿐만 아니라
    one-or-none:
      name: 둘 중 하나이거나 둘 다 아님을 말하기
      shape:
        - S V+거나 V
        - S+도 S+도 V+지 않아요
      notes: either-or-with(-거나) neither-nor-with(도_…_도)
      forms:
        - 미루다 → 미루거나
        - 온라인 → 온라인이나
  sentences:
    adding-a-point.1:
      say: S 이=this 아파트=apartment ~는=TOPIC | V2 아늑할=cozy | L2 뿐만=only:뿐 아니라=not:아니다+but@not-only-with(뿐만_아니라,도) | V 저렴하기=affordable ~도=also 해요=AUXILIARY .
      also: V2 L2 S V
      not: 아늑할 뿐만 아니라 > 아늑한 뿐만 아니라 / 아늑할 뿐만 않고 / 아늑할 아니라 뿐만 @fixed-expression(-(으)ㄹ_뿐만_아니라)
    adding-a-point.2:
      say: S 태양=solar 에너지=energy ~는=TOPIC | M2 석탄=coal ~보다=than | V2 깨끗할=clean | L2 뿐만=only:뿐 아니라=not:아니다+but@not-only-with(뿐만_아니라,도) | V [ 더=more ] 싸기=cheap ~도=also 해요=AUXILIARY .
      also:
        - (M2 S V2 L2 / S V2 L2 M2) V
        - 태양 에너지는 석탄보다 더 깨끗할 뿐만 아니라 싸기도 해요.
        - 태양 에너지는 더 깨끗할 뿐만 아니라 석탄보다 싸기도 해요.
        - M2 V2 L2 S V
    adding-a-point.3:
      say: O2 문제=problem ~를=OBJECT | V2 파악했을=identify+PAST | L2 뿐만=only:뿐 아니라=not:아니다+but | O 해결책=solution ~도=also@not-only-with(뿐만_아니라,도) | V 찾았군요=find+PAST .
      not: 해결책 ~도 > 해결책 ~을 ~도 / 해결책 ~도 ~을 @word-not-needed(을) / ~도 해결책 @word-after-noun(도)
    adding-a-point.4:
      say: S 백신=vaccine ~은=TOPIC | O [ 우리=our ] 아이들=child+PLURAL ~뿐만=only:뿐 아니라=not:아니다+but@not-only-with(뿐만_아니라,도) | Ob 지역_사회=community 전체=whole ~도=also | V 보호합니다=protect+POLITE .
      also:
        - O Ob S V
        - 백신은 우리 아이들뿐만 아니라 전체 지역 사회도 보호합니다.
        - 백신은 아이들뿐만 아니라 우리 지역 사회 전체도 보호합니다.
      not: ~뿐만 아니라 > ~뿐만 않고 / ~뿐만 없이 / 아니라 ~뿐만 @fixed-expression(뿐만_아니라)
    adding-a-point.5:
      say: S [ 그_사람=she:그_사람 ~은=TOPIC ] | C2 [ 제=my:제 ] 동료=colleague | V2 ~일=be | L2 뿐만=only:뿐 아니라=not:아니다+but@not-only-with(뿐만_아니라,도) | C 가장=most 친한=close-adj:친하다 친구=friend | V ~이기도=be+also 해요=AUXILIARY .
      also:
        - 그 사람은 동료일 뿐만 아니라 제 가장 친한 친구이기도 해요.
        - 그 사람은 동료일 뿐만 아니라 가장 친한 제 친구이기도 해요.
        - C2 V2 L2 S C V
    one-or-none.1:
      say: O2 콘퍼런스=conference ~를=OBJECT | V2 미루거나=postpone+or@either-or-with(-거나) | M 온라인으로=online | V 개최할=hold-event 수=can 있어요=can+PART .
      also:
        - 콘퍼런스 미루거나 온라인으로 개최할 수 있어요.
        - V2 (O2 M) V
      not: 미루거나 > 미뤄거나 / 미루는거나 @either-or-with(-거나) / 미루이나 @word-for-this-sense(-거나,이나)
    one-or-none.2:
      say: A [ 저=i:저 ~는=TOPIC ] | S 말다툼할=argument-quarrel+do 시간=time ~도=also>neither@neither-nor-with(도_…_도) | Sb 기운=energy:기운 ~도=also>nor | V 없어요=not:없다+have .
      also:
        - 저는 말다툼할 기운도 시간도 없어요.
        - S Sb A V
      not: 기운 ~도 없어요 > 기운 ~도 아니에요 / 기운 ~도 안 있어요 @absence-with(없다) / ~도 기운 없어요 @word-after-noun(도)
    one-or-none.3:
      say: O 신청서=application [ ~는=TOPIC ] | M2 온라인으로=online | V2 내시거나=submit:내다+or@either-or-with(-거나) | M 직접=in-person | V 제출하실=submit+HONORIFIC 수_있어요=can .
      also: 신청서는 직접 내시거나 온라인으로 제출하실 수 있어요.
    one-or-none.4:
      say: S 판매자=seller ~도=also>neither@neither-nor-with(도_…_도) | Sb 제조사=manufacturer ~도=also>nor | O [ 제=my:제 ] 항의=complaint ~에=to:에 | V 답하지=answer:답하다 않았어요=not:않다+PAST .
      also: ((S Sb) O) V
      not: 제조사 ~도 > 제조사 ~가 ~도 @word-not-needed(가) / 제조사 ~도 ~는 @word-not-needed(는) / ~도 제조사 @word-after-noun(도)
    one-or-none.5:
      say: S2 [ 이=this ] 체온계=thermometer ~가=SUBJECT | V2 고장_났거나=break-down+or>faulty+or@either-or-with(-거나) | L [ 아니면=or:아니면 ] | A [ 네가=you+SUBJECT ] | S 열=fever ~이=SUBJECT | V 높은=high 거야=NOMINALIZER+be .
    story.1:
      say: P 톰=tom ~의=of 새=new 디저트=dessert ~에=in ~는=TOPIC | S 복숭아=peach ~뿐만=only:뿐 아니라=not:아니다+but 올리브=olive ~도=also | V 들어_있어요=contain .
    story.2:
      say: S 미아=mia ~도=also>neither 레오=leo ~도=also>nor | O 한=one 숟갈=spoonful 넘게=more:넘게+than ~는=CONTRAST | V 먹지=eat 못해요=not:못하다+can .
    story.3:
      say: X 솔직히=frankly | O2 레시피=recipe ~를=OBJECT | V2 바꾸거나=change+or | O 더=more 용감한=brave 친구=friend ~를=OBJECT | V 찾아야=find 해=must .
    story.4:
      say: V2 약간=slightly 기분이_상한=offended | S 톰=tom ~은=TOPIC | O3 식초=vinegar ~를=OBJECT 좀=some:좀 | V3 넣고=add+and | O 디저트=dessert ~를=OBJECT | C 샐러드=salad ~로=as:로 | V 내놓아요=serve .
      clauses: 2=in-S
    story.5:
      say: S 친구들=friend+PLURAL ~은=TOPIC | O2 전부=everything:전부 | V2 먹고=eat+and | O 톰=tom>he ~을=OBJECT | C 천재=genius ~라고=QUOTATIVE | V 불러요=call-name .
  questions:
    - 톰은 요리에 무엇을 더 넣어요? | 식초. | 꿀. | 크림.
    - 미아와 레오는 샐러드를 어떻게 생각해요? | 아주 맛있어요. | 너무 셔요. | 너무 달아요.

adding-detail:
  title: 자세히 말하기
  patterns:
    owner-or-place:
      name: 소유 관계나 장소로 설명하기
      shape:
        - S+이/가 V+는 사람
        - S O V+는/(으)ㄴ 곳
      notes: whose-with(-는) where-clause-with(-는_곳) relative-before-noun
      forms:
        - 딸이 첼로를 켜요 → 딸이 첼로를 켜는 동료
        - 여름을 보냈어요 → 여름을 보낸 집
    extra-information:
      name: 정보 곁들이기
      shape:
        - C+인 S … V
        - … V+던 S … V
      notes: extra-information relative-before-noun relative-by-verb-form(-던)
      forms:
        - 엔지니어이다 → 엔지니어인 이웃
        - 비어 있었다 → 비어 있던 방앗간
  sentences:
    owner-or-place.1:
      say: A [ 저=i:저 ~는=TOPIC ] | S2 딸=daughter ~이=SUBJECT | O2 첼로=cello [ ~를=OBJECT ] | V2 연주하는=play-music+ATTRIBUTIVE@whose-with(-는) | S 동료=colleague ~가=SUBJECT | V 있어요=exist>have .
      clauses: 2=in-S
      also: S2 O2 V2 S A V
      not: 연주하는 동료 > 연주하다 동료 / 연주해요 동료 @relative-by-verb-form(-는) / 연주하는 누구의 동료 @word-not-needed(누구의)
    owner-or-place.2:
      say: S 여기=here>this ~가=SUBJECT | S2 [ 우리=we ~가=SUBJECT ] | O2 첫=first 여름=summer ~을=OBJECT | M2 함께=together | V2 보낸=spend-time+ATTRIBUTIVE@where-clause-with(-(으)ㄴ) | C 시골집=cottage | V ~이에요=be .
      clauses: 2=in-C
      also: S (S2 O2 M2) V2 C V
    owner-or-place.3:
      say: S2 항공편=flight ~이=SUBJECT | V2 취소된=cancel+PASSIVE+ATTRIBUTIVE@whose-with(-(으)ㄴ) | S 승객들=passenger+PLURAL ~은=TOPIC | O 보상=compensation [ ~을=OBJECT ] | V 받을=receive 거예요=FUTURE .
      clauses: 2=in-S
      also:
        - O S2 V2 S V
        - 취소된 항공편 승객들은 보상을 받을 거예요.
      not: 취소된 승객들 > 취소됐는 승객들 / 취소됐어요 승객들 @relative-by-verb-form(-(으)ㄴ) / 승객들 취소된 @relative-before-noun
    owner-or-place.4:
      say: O2 스쿠터=scooter [ ~를=OBJECT ] | V2 빌릴=rent-verb 수=can 있는=can+ATTRIBUTIVE | O 곳=place@where-clause-with(-는_곳) [ ~을=OBJECT ] | V 아세요=know+HONORIFIC ?
      clauses: 2=in-O
      also:
        - 어디 스쿠터를 빌릴 수 있는 곳을 아세요?
        - 스쿠터를 빌릴 곳을 아세요?
      not: 있는 곳 > 있는 어디 @word-for-this-sense(곳,어디) / 있어요 곳 / 있다 곳 @relative-by-verb-form(-는)
    owner-or-place.5:
      say: S 레오=leo ~는=TOPIC | S2 첫=first 소설=novel ~이=SUBJECT | C2 베스트셀러=bestseller ~가=SUBJECT | V2 된=become+ATTRIBUTIVE@whose-with(-(으)ㄴ) | O 작가=author ~를=OBJECT | V 인터뷰했어요=interview-verb+PAST .
      clauses: 2=in-O
      also: S2 C2 V2 O S V
    extra-information.1:
      say: C2 은퇴한=retired 엔지니어=engineer | V2 ~인=be+ATTRIBUTIVE@extra-information | S 이웃=neighbor ~이=SUBJECT | O [ 제=my:제 ] 망원경=telescope ~을=OBJECT | V 고쳐=repair:고치다 주셨어요=APPLICATIVE+PAST+HONORIFIC .
      clauses: 2=in-S
      also:
        - O C2 V2 S V
        - 은퇴한 엔지니어인 제 이웃이 망원경을 고쳐 주셨어요.
        - 은퇴한 엔지니어인 한 이웃이 제 망원경을 고쳐 주셨어요.
      not: ~인 > ~이는 / ~예요 / ~한 @form-of-word(이다,인)
    extra-information.2:
      say: T2 수십_년=decade+several [ 동안=for-duration ] | V2 비어=empty 있던=be:있다+IMPERFECT@extra-information | S [ 오래된=old ] 방앗간=mill ~은=TOPIC | T 이제=now:이제 | C 박물관=museum | V ~이에요=be .
      clauses: 2=in-S
      also: T T2 V2 S C V
      not: 있던 > 있다 / 있었는 / 있었어요 @relative-by-verb-form(-던)
    extra-information.3:
      say: T2 좀처럼=seldom | O2 [ 남=other:남>anyone ~을=OBJECT ] | V2 칭찬하지=praise 않는=not:않다+ATTRIBUTIVE@extra-information | S 노박_사장님=ms-novak ~이=SUBJECT | O 제=my:제 스케치=sketch ~를=OBJECT | C 걸작=masterpiece ~이라고=QUOTATIVE | V 하셨어요=say:하다+PAST+HONORIFIC>call-name .
      clauses: 2=in-S
      also: ((T2 O2)-V2-S O) C V
    extra-information.4:
      say: S2 [ 제가=i:저+SUBJECT ] | P2 인도=india ~에서=in:에서 | V2 산=buy+ATTRIBUTIVE@extra-information | S 이=this 천=fabric ~은=TOPIC | M 손=hand ~으로=by:로 | V 염색한=dye 거예요=NOMINALIZER+be .
      clauses: 2=in-S
      also:
        - P2 S2 V2 S M V
        - 이 천은 제가 인도에서 산, 손으로 염색한 거예요.
      not: 산 > 샀는 / 샀어요 / 사기 @relative-by-verb-form(-(으)ㄴ)
    extra-information.5:
      say: S 레오=leo ~는=TOPIC | T2 한때=once-formerly | O2 언론학=journalism ~을=OBJECT | V2 공부했던=study+PAST+ATTRIBUTIVE@extra-information | O 카이로=cairo ~를=OBJECT | T 자주=often | V 찾아요=visit:찾다>return .
      clauses: 2=in-O
      also: (S (T2 O2)-V2-O T) V
    story.1:
      say: O2 헌책=book+old ~을=OBJECT | V2 무척_좋아하는=adore | S 미아=mia ~가=SUBJECT | P 시장=market ~의=of 어느=one:어느 책=book 속=in:속 ~에서=at | O 사진=photo ~을=OBJECT | V 발견해요=find:발견하다 .
      clauses: 2=in-S
    story.2:
      say: P 사진=photo>it ~에=in ~는=TOPIC | S3 실바_선생님=mr-silva ~이=SUBJECT | V3 사는=live | P2 집=house 현관=porch ~에=on:에 | V2 선=stand>on | S 젊은=young 여자=woman ~가=SUBJECT | V 찍혀_있어요=show:찍혀_있다 .
      clauses: 2=in-S 3=in-P2
    story.3:
      say: S2 미아=mia ~가=SUBJECT | O2 사진=photo ~을=OBJECT | V2 가져다드리자=bring:가져다드리다+and | S 실바_선생님=mr-silva ~은=TOPIC | M 말없이=silently>silence | V 바라봐요=gaze .
    story.4:
      say: C2 제=my:제 아내=wife | V2 ~인데=be+and , | S3 아내=wife>whose-link ~가=SUBJECT | V3 가장_좋아하던=favorite | O 책=book ~을=OBJECT | T 사십=forty:사십 년=year 전=ago ~에=in | R 누군가=someone ~에게=to:에게 | V 빌려줬지요=lend+PAST .
      clauses: 3=in-O
    story.5:
      say: T 다음=next 날=day 아침=morning , | S 실바_선생님=mr-silva>he ~은=TOPIC | P 현관=porch ~에서=at | M 미아=mia ~의=of 쪽지=note ~와=with:와 함께=together | O 그=that 책=book ~을=OBJECT | V 발견해요=find:발견하다 .
  questions:
    - 그 책은 어떻게 된 것이었어요? | 실바 선생님이 빌려줬어요. | 아내가 팔았어요. | 도둑이 가져갔어요.
    - 실바 선생님은 다음 날 아침에 무엇을 발견해요? | 아내가 가장 좋아하던 책. | 또 다른 사진. | 오래된 편지.

decisions:
  title: 결정
  patterns:
    action-left-out:
      name: 대신 하거나 하지 않는 일 말하기
      shape:
        - S V+는 대신 … V
        - S V+지 않고 … V
      notes: instead-with(-는_대신) without-doing-with(-지_않고)
      forms:
        - 사다 → 사는 대신
        - 팔다 → 파는 대신
        - 읽다 → 읽지 않고
    preferring-an-action:
      name: 더 하고 싶은 쪽 말하기
      shape:
        - V+느니 차라리 V+겠어요
        - V+는 것보다 V+는 것을 더 좋아해요
      notes: preference-with(-느니_차라리) than-with(보다) action-as-noun-with(-는_것)
  sentences:
    action-left-out.1:
      say: S [ 저=i:저 ~는=TOPIC ] | O2 새=new 노트북=laptop [ ~을=OBJECT ] | V2 사는=buy | L2 대신=instead-of@instead-with(-는_대신) | O 쓰던=use+IMPERFECT>old 것=thing ~을=OBJECT | V 고쳤어요=repair:고치다+PAST .
      also: O2 V2 L2 S O V
      not: 사는 대신 > 사다 대신 / 살 대신 @instead-with(-는_대신) / 대신 사는 @linker-last
    action-left-out.2:
      say: S [ 그_사람=he:그_사람 ~은=TOPIC ] | M2 변호사=lawyer ~와=with:와 | V2 상담하지=consult 않고=not:않다+CONVERB>without@without-doing-with(-지_않고) | O 임대_계약서=lease ~에=on:에 | V 서명했어요=sign+PAST .
      also: (S M2-V2 O) V
      not: 상담하지 않고 > 상담하지 없이 / 상담해 않고 @without-doing-with(-지_않고) / 상담하지 말고 @word-for-this-sense(않고,말고)
    action-left-out.3:
      say: S [ 우리=we ~는=TOPIC ] | O2 서로=each-other [ ~를=OBJECT ] | V2 탓하는=blame | L2 대신=instead-of@instead-with(-는_대신) | V 협력해야=cooperate 합니다=should:해야_하다+POLITE .
      also:
        - O2 V2 L2 S V
        - 우리는 탓하는 대신 서로 협력해야 합니다.
        - 우리 서로를 탓하는 대신 협력해야 합니다.
    action-left-out.4:
      say: O2 자막=subtitle [ ~을=OBJECT ] | V2 읽지=read 않고=not:않다+CONVERB>without@without-doing-with(-지_않고) | O 이=this 영화=movie [ ~를=OBJECT ] | V 이해할=understand 수_있어=can ?
      also: O O2 V2 V
    action-left-out.5:
      say: S [ 두_사람=they:두_사람 ~은=TOPIC ] | O2 피아노=piano ~를=OBJECT | V2 파는=sell | L2 대신=instead-of@instead-with(-는_대신) | R 학교=school ~에=to:에 | V 기증했어요=donate+PAST .
      also:
        - O2 V2 L2 S R V
        - S V2 L2 (O2 R) V
      not: 파는 > 팔는 @form-of-word(팔다,파는) / 팔기 / 팔다 @instead-with(-는_대신)
    preferring-an-action.1:
      say: O2 붐비는=crowded 버스=bus [ ~를=OBJECT ] | V2@converb-before-main 타느니=take-transport+than@preference-with(-느니_차라리) | X [ 차라리=instead-of:차라리>prefer ] | V 걷겠어요=walk+VOLITIONAL .
      also: X O2 V2 V
      not: 타느니 > 타보다 / 탈느니 / 탔느니 @preference-with(-느니_차라리)
    preferring-an-action.2:
      say: O 양파=onion [ ~를=OBJECT ] | V 썰래=chop+prefer@preference-with(-(으)ㄹ래) , | L2 [ 아니면=or:아니면 ] | O2 감자=potato [ ~를=OBJECT ] | V2 깎을래=peel+prefer ?
      clauses: 2=main
      also: O2 V2 , L2 O V
    preferring-an-action.3:
      say: S 많은=many 직원=employee ~이=SUBJECT | M 매일=every:매일+day 출퇴근하는=commute 것=NOMINALIZER ~보다=than@than-with(보다) | O 집=home ~에서=at 일하는=work 것=NOMINALIZER ~을=OBJECT | V 선호해요=prefer .
      also: (S M O) V
      not: 출퇴근하는 것 > 출퇴근하는 @word-needed(것) / 출퇴근하다 것 / 출퇴근해 것 @action-as-noun-with(-는_것)
    preferring-an-action.4:
      say: S [ 우리=we ~는=TOPIC ] | O2 고객=client ~을=OBJECT | V2@converb-before-main 속이느니=deceive+than@preference-with(-느니_차라리) | X [ 차라리=instead-of:차라리>prefer ] | O 돈=money ~을=OBJECT | V 잃겠어요=lose:잃다+VOLITIONAL .
      also:
        - (S O2-V2 X) O V
        - S O2 V2 O X V
        - 우리 고객을 속이느니 차라리 돈을 잃겠어요.
      not: 속이느니 > 속이보다 / 속여느니 / 속일느니 @preference-with(-느니_차라리)
    preferring-an-action.5:
      say: S 사라=sara ~는=TOPIC | M 불평하는=complain 것=NOMINALIZER ~보다=than@than-with(보다) | O 문제=problem ~를=OBJECT 해결하는=solve 것=NOMINALIZER ~을=OBJECT | V [ 더=more ] 좋아해요=like>prefer .
      also:
        - (S M O) V
        - 사라는 문제를 불평하는 것보다 해결하는 것을 더 좋아해요.
    story.1:
      say: S 캐나다=canada ~의=of 명망_있는=prestigious 병원=hospital ~이=SUBJECT | R 사라=sara ~에게=to:에게 | O 보수가_좋은=well-paid 병원장=director:병원장 자리=job:자리 ~를=OBJECT | V 제안해요=offer .
    story.2:
      say: S 사라=sara>she ~는=TOPIC | V2 자축하는=celebrate:자축하다 | L2 대신=instead-of | M 한마디=one+word 말=say ~도=even:도 없이=without | O 테라스=terrace ~를=OBJECT | V 쓸어요=sweep .
    story.3:
      say: X 솔직히=frankly | T2 하루=day:하루 종일=all:종일 | P2 회의실=conference-room>meeting ~에=in | V2 앉아=sit 있느니=DURATIVE+than | Xb 차라리=instead-of:차라리>prefer | O 환자=patient ~를=OBJECT | V 치료할래=treat-medically+VOLITIONAL .
    story.4:
      say: L 그럼=then:그럼 | S2 당신=you:당신 ~이=SUBJECT | V2 행복한=happy | P 이=this 도시=town ~에=in | V 남자=remain+we>stay+we@suggestion-with(-자) .
      clauses: 2=in-P
    story.5:
      say: S2 사라=sara ~는=TOPIC | V2 안도하고=relieved+and , | S 오마르=omar ~는=TOPIC | X3 어차피=anyway | O3 여권=passport ~을=OBJECT | V3 잃어버렸다고=lose+PAST+QUOTATIVE | V 고백해요=confess .
      clauses: 3=O
  questions:
    - 사라는 왜 그 자리를 원하지 않아요? | 환자를 치료하는 것이 더 좋아서. | 월급이 적어서. | 캐나다가 너무 추워서.
    - 오마르는 무엇을 고백해요? | 여권을 잃어버렸다는 것. | 표를 샀다는 것. | 비행기가 무섭다는 것.

in-a-meeting:
  title: 회의에서
  patterns:
    said-or-believed:
      name: 알려지거나 예상되는 일 말하기
      shape:
        - S V+다고 해요
        - S V+(으)ㄴ/는 것으로 알려졌어요
        - S V+(으)ㄹ 것으로 예상돼요
      notes: hearsay-with(-다고_하다) hearsay-with(것으로_알려지다) passive-with(-되다)
    recommending-and-insisting:
      name: 권하고 요구하기
      shape:
        - S O V+(으)ㄹ 것을 V
        - S O V+기를 권해요
        - S O V+아야/어야 한다고 V
      notes: ask-someone-with(-(으)ㄹ_것을) advice-with(-기를_권하다) content-before-verb
  sentences:
    said-or-believed.1:
      say: S2 새=new 대표=director ~는=TOPIC | V2 아주=very 깐깐하다고=demanding+QUOTATIVE | V 해요=say:하다@hearsay-with(-다고_하다) .
      clauses: 2=O
      not: 깐깐하다고 해요 > 깐깐한다고 해요 / 깐깐하라고 해요 / 깐깐하다고 돼요 @hearsay-with(-다고_하다)
    said-or-believed.2:
      say: T2 내년=next+year [ ~에=in ] | S2 [ 우리=our ] 이익=profit ~이=SUBJECT | M2 크게=significantly | V2 증가할=rise:증가하다 | L2 것=that-clause:것 ~으로=as:로 | V 예상됩니다=expect+PASSIVE@hearsay-with(것으로_예상되다) .
      clauses: 2=C
      also: S2 T2 M2 V2 L2 V
      not: 증가할 것 ~으로 > 증가한 것 ~으로 @tense-matches-time / 증가할 것 ~을 @verb-takes-preposition(예상되다,으로) / 증가할 ~으로 @word-needed(것)
    said-or-believed.3:
      say: S2 불량=faulty 케이블=cable ~이=SUBJECT | O2 화재=fire-blaze ~를=OBJECT | V2 일으킨=cause+PAST | L2 것=that-clause:것 ~으로=as:로 | V 여겨져요=consider-regard+PASSIVE>believe@hearsay-with(것으로_여겨지다) .
      clauses: 2=C
      also:
        - O2 S2 V2 L2 V
        - 케이블 불량이 화재를 일으킨 것으로 여겨져요.
    said-or-believed.4:
      say: S2 두=two 기업=corporation ~은=TOPIC | O2 합병=merger ~을=OBJECT | V2 계획하고=plan-verb 있는=PROGRESSIVE | L2 것=that-clause:것 ~으로=as:로 | V 알려졌어요=know+PASSIVE>report-verb@hearsay-with(것으로_알려지다) .
      clauses: 2=C
      not: 것 ~으로 > 것 ~을 / 것 ~에 @verb-takes-preposition(알려지다,으로) / 것 ~로 @form-by-previous-sound(으로)
    said-or-believed.5:
      say: S2 [ 이=this ] 프로젝트=project ~는=TOPIC | T2 십_년=decade [ ~이=SUBJECT ] | V2 걸릴=take-time | L2 것=that-clause:것 ~으로=as:로 | V 추정돼요=estimate+PASSIVE@hearsay-with(것으로_추정되다) .
      clauses: 2=C
    recommending-and-insisting.1:
      say: O2 데이터=data [ ~를=OBJECT ] | V2 백업해=backup+do 두시기=leave-behind+NOMINALIZER [ ~를=OBJECT ] | V 권해=recommend@advice-with(-기를_권하다) 드려요=APPLICATIVE+HUMBLE .
      clauses: 2=O
      not: 두시기 > 두세요 / 두시다 / 두시는 @action-as-noun-with(-기)
    recommending-and-insisting.2:
      say: S 노박_사장님=ms-novak ~은=TOPIC | S2 모든=every:모든 직원=employee ~이=SUBJECT | V2 시간을_잘_지켜야=punctual 한다고=must+QUOTATIVE@necessity-with(-어야_한다고) | V 강조하세요=insist:강조하다+HONORIFIC .
      clauses: 2=O
      also:
        - S2 V2 S V
        - 노박 사장님이 모든 직원은 시간을 잘 지켜야 한다고 강조하세요.
    recommending-and-insisting.3:
      say: O2 광고=advertising 캠페인=campaign ~을=OBJECT | T2 봄=spring ~까지=until | V2 미룰=postpone | L2 것=that-clause:것@ask-someone-with(-(으)ㄹ_것을) ~을=OBJECT | V 제안합니다=suggest+POLITE .
      clauses: 2=O
      also: T2 O2 V2 L2 V
      not: 미룰 > 미뤄 / 미루자 / 미루다 @ask-someone-with(-(으)ㄹ_것을)
    recommending-and-insisting.4:
      say: S 노동자들=worker+PLURAL ~은=TOPIC | R 회사=company ~에=to:에 | O2 임금=wage ~을=OBJECT | V2 올려=raise 줄=APPLICATIVE | L2 것=that-clause:것@ask-someone-with(-(으)ㄹ_것을) ~을=OBJECT | V 요구했어요=demand+PAST .
      clauses: 2=O
      also: (S R O2-V2-L2) V
      not: 줄 > 준 / 줬을 / 주세요 @ask-someone-with(-(으)ㄹ_것을)
    recommending-and-insisting.5:
      say: S2 [ 제가=i:저+SUBJECT ] | O2 다른=other 공급업체=supplier [ ~를=OBJECT ] | V2 찾아보기=look-for:찾아보다+NOMINALIZER ~를=OBJECT | V 권하세요=recommend+HONORIFIC@advice-with(-기를_권하다) ?
      clauses: 2=O
      also: O2 S2 V2 V
    story.1:
      say: S2 부유한=wealthy 은행가=banker ~인=be 새=new 고객=client ~은=TOPIC | O2 기다리는=wait 것=NOMINALIZER ~을=OBJECT | V2 싫어한다고=hate+QUOTATIVE | V 해요=say:하다 .
      clauses: 2=O
    story.2:
      say: T 내일=tomorrow ~은=TOPIC | X 반드시=necessarily>insist | Tb 정확히=precisely 아홉=nine 시=oclock ~에=at:에 | P 여기=here | V 와=come 있어야=be:있다 해요=must .
    story.3:
      say: S 미아=mia ~는=TOPIC | T2 이십=twenty:이십 분=minute 늦게=late-adv | V2 도착해서=arrive+and | M 초조하게=nervously | P 빈=empty 회의실=conference-room ~에=to:에 | V 들어가요=enter .
    story.4:
      say: M 저=i:저 때문에=because-of | O 고객=client ~을=OBJECT | V 잃은=lose:잃다 건가요=QUESTION ?
    story.5:
      say: S2 고객=client>he ~은=TOPIC | T2 열=ten 시=oclock ~에=at:에 | V2 올=come 예정이지만=expect:예정이다+but , | O3 미아_씨=mia>you ~를=OBJECT | V3 잘=well 아니까=know+because | O 아홉=nine 시=oclock ~라고=QUOTATIVE | V 했어요=say:하다+PAST .
  questions:
    - 미아는 얼마나 늦어요? | 이십 분. | 오 분. | 한 시간.
    - 고객은 왜 그 자리에 없어요? | 회의가 나중에 시작해서. | 이미 떠나서. | 기차를 놓쳐서.

two-sides:
  title: 두 가지 면
  patterns:
    contrasting-facts:
      name: 두 사실 대조하기
      shape: S+은/는 V+는/(으)ㄴ 반면 S+은/는 V
      notes: whereas-with(반면) verb-form-before(반면,ATTRIBUTIVE)
      forms:
        - 좋아하다 → 좋아하는 반면
        - 일정하다 → 일정한 반면
        - 이다 → 인 반면
    despite-obstacles:
      name: 어려움이 있어도 변함없는 일 말하기
      shape:
        - M+에도 불구하고 … V
        - S V+더라도 … V
      notes: despite-with(에도_불구하고) even-if-with(-더라도)
  sentences:
    contrasting-facts.1:
      say: S2 오마르=omar ~는=CONTRAST | C2 낙관주의자=optimist | V2 ~인=be | L2 반면=whereas@whereas-with(반면) | S 아내=wife ~는=CONTRAST | C 비관주의자=pessimist | V ~예요=be .
      also: 아내는 비관주의자인 반면 오마르는 낙관주의자예요.
      not: ~인 반면 > ~이다 반면 / ~이는 반면 @verb-form-before(반면,ATTRIBUTIVE) / 반면 ~인 @linker-last
    contrasting-facts.2:
      say: S2 저=i:저 ~는=CONTRAST | O2 현대=contemporary 건축=architecture ~을=OBJECT | V2 좋아하는=like | L2 반면=whereas@whereas-with(반면) | S 오빠=older-brother ~는=CONTRAST | O 중세=medieval 성=castle ~을=OBJECT | V 선호해요=prefer .
      also: 오빠는 중세 성을 좋아하는 반면 저는 현대 건축을 선호해요.
      not: 좋아하는 > 좋아하다 / 좋아하기 / 좋아해서 @verb-form-before(반면,ATTRIBUTIVE)
    contrasting-facts.3:
      say: S2 도시=urban 인구=population ~는=CONTRAST | V2 늘어나는=grow | L2 반면=whereas@whereas-with(반면) | S 농촌=rural 인구=population ~는=CONTRAST | V 줄어들고=shrink 있어요=PROGRESSIVE .
    contrasting-facts.4:
      say: A2 형=older-brother:형>you@kin-term-as-pronoun(형) ~은=TOPIC | S2 월급=salary ~이=SUBJECT | V2 일정한=fixed | L2 반면=whereas@whereas-with(반면) | S 내=my 수입=income ~은=CONTRAST | T 매달=every:매달+month | V 달라져=change-intransitive:달라지다 .
      also:
        - A2 S2 V2 L2 T S V
        - 형 월급은 일정한 반면 내 수입은 매달 달라져.
        - 형 월급이 일정한 반면 내 수입은 매달 달라져.
      not: 일정한 > 일정하는 @form-of-word(일정하다,일정한) / 일정하기 / 일정하다 @verb-form-before(반면,ATTRIBUTIVE)
    contrasting-facts.5:
      say: S2 부엉이=owl ~는=CONTRAST | T2 보통=usually | T2b 밤=night ~에=at:에 | V2 사냥하는=hunt | L2 반면=whereas@whereas-with(반면) | S 독수리=eagle ~는=CONTRAST | T 낮=daytime ~에=in | V 사냥해요=hunt .
      also:
        - T2 S2 T2b V2 L2 S T V
        - 독수리는 낮에 사냥하는 반면 부엉이는 보통 밤에 사냥해요.
        - S2 T2b T2 V2 L2 S T V
        - 독수리는 낮에 사냥하는 반면 보통 부엉이는 밤에 사냥해요.
    despite-obstacles.1:
      say: M 거센=heavy-intense 비=rain ~에도=despite@despite-with(에도_불구하고) [ 불구하고=despite+PART ] | S 그녀=she ~는=TOPIC | O 첫=first 마라톤=marathon ~을=OBJECT | V 완주했어요=finish:완주하다+PAST .
      also:
        - (M S O) V
        - 거센 비에도 불구하고 그녀가 첫 마라톤을 완주했어요.
        - (M O) V ~S
      not: ~에도 불구하고 > ~가 불구하고 / ~로 불구하고 / 불구하고 ~에도 @fixed-expression(에도_불구하고)
    despite-obstacles.2:
      say: S2 아무도=nobody | O2 [ 제=my:제 ] 소설=novel ~을=OBJECT | V2 출판하지=publish 않더라도=not:않다+even-if@even-if-with(-더라도) | S [ 저=i:저 ~는=TOPIC ] | M 계속=continue | V 쓸=write 거예요=FUTURE .
      also:
        - ((S2 O2)-V2 S) M V
        - 아무도 출판하지 않더라도 저는 제 소설을 계속 쓸 거예요.
        - 저는 아무도 출판하지 않더라도 제 소설을 계속 쓸 거예요.
      not: 않더라도 > 않아더라도 / 않을더라도 @even-if-with(-더라도) / 없더라도 @negation-with(-지_않다)
    despite-obstacles.3:
      say: S [ 그분=he:그분 ~은=TOPIC ] | M 많지_않은=modest-small 연금=pension ~에도=despite@despite-with(에도_불구하고) [ 불구하고=despite+PART ] | T 항상=always | O 이웃=neighbor ~을=OBJECT | Mb 아낌없이=generously | V 도우세요=help+HONORIFIC .
      also:
        - (S M) (T O Mb) V
        - M T S O Mb V
    despite-obstacles.4:
      say: S [ 너희=you-plural ~는=TOPIC ] | V2 터무니없어=absurd 보이더라도=look-seem+even-if>seem+even-if@even-if-with(-더라도) | O 규칙=rule [ ~을=OBJECT ] | V 지켜야=obey 해=must .
      also:
        - (S V2 O) V
        - 너희 터무니없어 보이더라도 규칙을 지켜야 해.
      not: 보이더라도 > 보여더라도 / 보인더라도 @even-if-with(-더라도) / 보이에도 @word-for-this-sense(-더라도,에도)
    despite-obstacles.5:
      say: M 여러=several 차질=setback ~에도=despite@despite-with(에도_불구하고) [ 불구하고=despite+PART ] | S [ 우리=we ~는=TOPIC ] | T 여전히=still:여전히 | Mb 결과=outcome ~에_대해=about | C 낙관적=optimistic | V ~이에요=be .
      also: (M (S T Mb) / S M (T Mb)) C V
    story.1:
      say: S2 니나=nina ~는=CONTRAST | O2 별=star ~을=OBJECT | V2 보고=watch 싶어_하는=want:싶어_하다 | L2 반면=whereas | S 레오=leo ~는=CONTRAST | P 벽난로=fireplace 옆=next-to ~에=in | V 있고=stay:있다 싶어_해요=want:싶어_하다 .
    story.2:
      say: M2 혼자=alone | V2 가야=go 하더라도=must+even-if | S 나=i ~는=TOPIC | P 언덕=hill ~에=to:에 | V 올라갈=climb>go+up 거야=FUTURE .
    story.3:
      say: M 얼음처럼_차가운=icy 바람=wind ~에도=despite 불구하고=despite+PART | S 레오=leo ~는=TOPIC | O2 니나=nina ~의=of 망원경=telescope ~을=OBJECT | V2 나르며=carry+and | Mb 끊임없이=constantly | V 투덜거려요=grumble .
    story.4:
      say: P2 꼭대기=top ~에서=at | O2 망원경=telescope ~을=OBJECT | V2 들여다보고는=look:들여다보다+and | M 놀라움=amazement ~에=in | V 숨을_삼켜요=gasp .
    story.5:
      say: T 두=two 시간=hour 뒤=later:뒤 , | S2 니나=nina ~는=CONTRAST | M2 간절히=desperately | P2 집=home ~에=to:에 | V2 가고=go 싶어_하는=want:싶어_하다 | L2 반면=whereas | S 레오=leo ~는=CONTRAST | V 떠나려고=leave+VOLITIONAL 하지=do 않아요=not:않다>refuse .
  questions:
    - 레오는 올라가는 길에 무엇을 해요? | 망원경을 날라요. | 노래를 불러요. | 사진을 찍어요.
    - 마지막에 누가 집에 가고 싶어 해요? | 니나. | 레오. | 둘 다.
