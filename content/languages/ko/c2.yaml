understatement:
  title: 에둘러 말하기
  patterns:
    double-negative:
      name: 반대를 부정해 긍정하기
      shape:
        - S 없지는 않아요
        - S V+는/(으)ㄴ 것은 아니에요
        - O 모르는 바가 아니에요
      notes: double-negative soften-with(-지는_않다)
      forms:
        - 있다 → 없지는 않다
        - 알다 → 모르는 바가 아니다
    dry-irony:
      name: 담담하게 비꼬기
      shape:
        - S C+(이)라고 하기는 어려워요
        - S C+와는/과는 거리가 멀어요
      notes: understatement-with((이)라고_하기는_어렵다) understatement-with(거리가_멀다)
  sentences:
    double-negative.1:
      say: T2 이맘때=this+time+year | S2 가격=price ~이=SUBJECT | V2 오르내리는=fluctuate | L2 것=NOMINALIZER ~은=TOPIC | C 드문=unusual 일=matter:일 ~이=SUBJECT | V 아니에요=not:아니다+be@double-negative .
      clauses: 2=S
      also:
        - (S2 T2 V2 L2 / S2 V2 L2 T2) C V
        - 이맘때 가격이 오르내리는 것이 드문 일은 아니에요.
        - 가격이 이맘때 오르내리는 것이 드문 일은 아니에요.
        - 이맘때 가격이 오르내리는 일은 드문 것이 아니에요.
        - 이맘때 가격이 오르내리는 일이 드문 것은 아니에요.
      not: 아니에요 > 않아요 / 못해요 / 안이에요 @negative-verb(아니다)
    double-negative.2:
      say: P2 [ 이=this ] 제안=proposal ~에=in | S2 장점=merit ~이=SUBJECT | V2 없지=without:없다 [ ~는=CONTRAST ] 않지만=not:않다+but@double-negative | S [ 더=more ] 현실적인=realistic 예산=budget ~이=SUBJECT | V 필요해요=need .
      also:
        - (S2 P2 V2 / S2 V2 P2) S V
        - 장점이 없지 않지만 이 제안에는 더 현실적인 예산이 필요해요.
        - 이 제안에는 장점이 없지 않지만 더 현실적인 예산이 필요해요.
      not: 없지 ~는 않지만 > 없어 ~는 않지만 / 없지 ~는 아니지만 / 없지 ~는 없지만 @negation-with(-지_않다)
    double-negative.3:
      say: T 지금=now ~이라도=even:이라도 | S 두=two 집안=family:집안 [ ~의=of ] 화해=reconciliation ~가=SUBJECT | V 불가능한=impossible 것은=NOMINALIZER+TOPIC 아니에요=not:아니다+be@double-negative .
      also: S T V
    double-negative.4:
      say: S2 대학=university:대학>student 시절=times-period:시절>year ~에_대한=about 향수=nostalgia ~가=SUBJECT | V2 없다고=not:없다+QUOTATIVE>feel+none [ ~는=CONTRAST ] | V 말할=say 수=can 없어요=not:없다@double-negative .
      clauses: 2=O
      also: 대학 시절에 대한 향수가 없다고 말할 수는 없어요.
    double-negative.5:
      say: S [ 우리=we ~도=also ] | O 그토록=such:그토록 고된=arduous 여정=journey ~의=of 위험=risk ~을=OBJECT | V 모르는=unaware 바=NOMINALIZER [ ~가=SUBJECT ] 아니에요=not:아니다+be@double-negative .
      also: O S V
      not: 모르는 바 ~가 아니에요 > 모르다 바 ~가 아니에요 / 모르는 바 ~가 않아요 / 모르는 바 ~를 아니에요 @fixed-expression(모르는_바가_아니다)
    dry-irony.1:
      say: T2 일주일=week:일주일 ~에=in | O2 우산=umbrella 세=three 개=CLASSIFIER [ ~를=OBJECT ] | V2 잃어버린=lose | L2 게=NOMINALIZER+SUBJECT | C 빈틈없는=infallible 기억력=memory [ ~의=of ] 증거=proof ~라고=QUOTATIVE | V 하기는=say:하다>be 어렵죠=difficult>hardly-ironic@understatement-with(라고_하기는_어렵다) .
      clauses: 2=S
      also: O2 T2 V2 L2 C V
    dry-irony.2:
      say: S 공항=airport ~과=and:과 고속도로=highway 사이=between [ ~의=of ] [ 우리=our ] 호텔=hotel ~은=TOPIC | C 고요함=tranquil+NOMINALIZER ~과=with:과 [ ~는=CONTRAST ] | V 거리가=distant+PART>anything-but 멀었어요=distant+PAST>be+anything-but@understatement-with(거리가_멀다) .
      not: 고요함 ~과 > 고요함 ~을 / 고요함 ~에게 @verb-takes-preposition(거리가_멀다,과) / 고요한 ~과 @action-as-noun-with(-ㅁ)
    dry-irony.3:
      say: M 메시지=message [ ~를=OBJECT ] 보니=see+so>judging-by | S 간결함=brevity ~이=SUBJECT | X 딱히=exactly:딱히@understatement-with(딱히) | C 오빠=older-brother>your [ ~의=of ] 최대=most:최대>great-degree 강점=strong-point ~은=CONTRAST | V 아니네=not:아니다+be .
      also:
        - M (X S C / S C X) V
        - 메시지를 보니 간결함은 딱히 오빠의 최대 강점이 아니네.
        - 오빠의 메시지를 보니 간결함이 딱히 최대 강점은 아니네.
        - 메시지를 보니 오빠의 최대 강점이 딱히 간결함은 아니네.
      not: 아니네 > 않네 / 못하네 @negative-verb(아니다) / 맞네 @negative-concord(딱히)
    dry-irony.4:
      say: O 당근=carrot 두=two 개=CLASSIFIER ~와=and:와 식은=cold:식다 감자=potato 하나=one ~를=OBJECT | C 호화로운=opulent 만찬=dinner:만찬 ~이라고=QUOTATIVE | V 하기는=say:하다>be 어렵죠=difficult>hardly-ironic@understatement-with(이라고_하기는_어렵다) .
      also: 식은 감자 하나와 당근 두 개를 호화로운 만찬이라고 하기는 어렵죠.
      not: ~이라고 하기는 > ~라고 하기는 @form-by-previous-sound(이라고) / ~다고 하기는 @form-of-word(이다,이라고) / ~이라고 하는 @action-as-noun-with(-기)
    dry-irony.5:
      say: M2 전문_용어=jargon ~로=with:로 | V2 가득한=full | S 그녀의=her 설명=explanation ~은=TOPIC | R 초보자=beginner ~에게=to:에게 | X 결코=anything-but:결코@understatement-with(결코) | V 도움이_되지=helpful 않았어요=not:않다+PAST .
      clauses: 2=in-S
      also:
        - (M2-V2-S R X) V
        - 그녀의 전문 용어로 가득한 설명은 초보자에게 결코 도움이 되지 않았어요.
    story.1:
      say: T 몇=a-few 시간=hour ~을=OBJECT 공들인=painstaking 끝에=after:끝에 | S 오마르=omar ~는=TOPIC | R 사라=sara ~에게=to:에게 | O 새까만=black:새까맣다+completely 생일=birthday 케이크=cake ~를=OBJECT | V 내놓았어요=serve+PAST .
    story.2:
      say: C2 걸작=masterpiece ~이라고=QUOTATIVE | V2 하기는=say:하다>be 어렵지만=difficult+but>hardly-ironic+but | A 가운데=middle ~는=TOPIC | S 맛=flavor ~이=SUBJECT | V 아주=entirely:아주 없지는=without:없다 않아=not:않다 .
    story.3:
      say: S2 발끈한=indignant 오마르=omar ~가=SUBJECT | O2 한=one 조각=slice ~을=OBJECT | V2 자르려고=cut 하자=try:하다+and | S 칼=knife ~이=SUBJECT | V 부러졌어요=break-intransitive+PAST .
    story.4:
      say: T 그때=then:그때 | S2 사라=sara ~가=SUBJECT | T2 일주일=week:일주일 전=beforehand:전 ~에=in | V2 주문해_둔=order | O 흠잡을_데_없는=impeccable 케이크=cake ~를=OBJECT | S 톰=tom ~이=SUBJECT | V 들고=hold>with 왔어요=come+PAST>arrive .
      clauses: 2=in-O
    story.5:
      say: X 여보=dear:여보 , | T 결혼_생활=marriage 십=ten:십 년=year ~이면=be+if>after | S 이런=this:이런 참사=calamity ~가=SUBJECT | C 아주=wholly:아주 뜻밖=unexpected ~은=CONTRAST | V 아니야=not:아니다+be .
  questions:
    - 오마르가 케이크를 자르려고 하자 어떻게 됐어요? | 칼이 부러졌어요. | 접시가 떨어졌어요. | 손가락을 다쳤어요.
    - 톰은 왜 케이크를 가져왔어요? | 사라가 주문해 두어서. | 오마르가 도움을 청해서. | 식당에 남아 있어서.

speeches:
  title: 연설
  patterns:
    rhetorical-question:
      name: 대답이 필요 없는 질문 던지기
      shape:
        - 누가/어떻게 … V+겠습니까 ?
        - S 무슨 소용이겠습니까 ?
      notes: rhetorical-question polite-ending(-습니까)
      forms:
        - 있다 → 있겠습니까?
        - 믿다 → 믿으십니까?
    balanced-opposites:
      name: 상반된 둘을 나란히 놓기
      shape:
        - S+은/는 V+지만 S+은/는 V
        - V+기 위해서가 아니라 V+기 위해서 V
      notes: parallel-halves contrast-with(-지만) literary-form(-(으)나)
  sentences:
    rhetorical-question.1:
      say: P 우리=we 중에=among | O2 어려운=difficult 일=task:일 ~을=OBJECT 미루려는=postpone 유혹=temptation ~에=to:에 | V2 굴복한=succumb 적_없는=never:적이_없다 | S 사람=person>who ~이=SUBJECT | V 있겠습니까=exist+QUESTION>who@rhetorical-question ?
      clauses: 2=in-S
      also:
        - O2 V2 S P V
        - O2 P V2 S V
      not: 있겠습니까 > 있겠니 @form-matches-listener / 있겠읍니까 / 있습니겠까 @polite-ending(-습니까)
    rhetorical-question.2:
      say: O2 물려받은=inherit 것=thing ~을=OBJECT 모두=everything:모두 | V2 탕진한다면=squander+if | S 후손들=posterity+PLURAL ~이=SUBJECT | O 우리=we ~를=OBJECT | M 어떻게=how>what | V 생각하겠습니까=think+QUESTION@rhetorical-question ?
      also:
        - (O2 V2 (S O M) / S O2 V2 O M) V
        - 물려받은 것 모두를 탕진한다면 우리 후손들이 어떻게 생각하겠습니까?
        - 물려받은 것을 모두 탕진한다면 우리 후손들이 어떻게 생각하겠습니까?
      not: 어떻게 생각하겠습니까 > 어떤 생각하겠습니까 @word-for-this-sense(어떻게,어떤) / 어떻게 생각하겠냐 @form-matches-listener / 어떻게 생각하겠습니다 @form-needed(QUESTION)
    rhetorical-question.3:
      say: S2 일=work-noun ~을=OBJECT 끝낼=finish 끈기=tenacity ~가=SUBJECT | V2 없다면=without:없다+if | S 대단한=great-degree 재능=talent ~이=SUBJECT | C 무슨=what:무슨 소용=use-benefit | V ~이겠습니까=be+QUESTION@rhetorical-question ?
      also: S S2 V2 C V
      not: 무슨 소용 > 무엇 소용 / 왜 소용 / 소용 무슨 @fixed-expression(무슨_소용)
    rhetorical-question.4:
      say: O2 그런=such 비정한=callous 행동=behavior ~을=OBJECT | V2 묵인하고도=condone+and+nevertheless | M 어떻게=how | O 스스로=self:스스로 [ ~를=OBJECT ] | C 의사=doctor ~라고=QUOTATIVE | V 부르겠습니까=call-name+QUESTION@rhetorical-question ?
      also:
        - (M O2 V2 O C / O2 V2 O (M C)) V
        - O2 M V2 O C V
    rhetorical-question.5:
      say: S [ 여러분=you-plural:여러분 ~은=TOPIC ] | X 정말=really | S2 깨끗한=clean 물=water ~이=SUBJECT | C2 [ 한낱=only:한낱 ] 흔한=regular:흔하다>any+other 상품=commodity | V2 ~이라고=be+QUOTATIVE | V 믿으십니까=believe+QUESTION@rhetorical-question ?
      clauses: 2=O
      also:
        - (S X S2-C2-V2) V
        - S S2 X C2 V2 V
        - 여러분은 정말 깨끗한 물이 한낱 상품이라고 믿으십니까?
    balanced-opposites.1:
      say: S 신뢰=trust-noun ~는=TOPIC | T2 여러=many:여러 해=year:해 ~에_걸쳐=during:에_걸쳐 | V2 쌓이지만=build:쌓다+PASSIVE+but@parallel-halves | T 몇=a-few 초=second-time 만에=in:만에 | V 무너진다=fall:무너지다>lose .
      also: T2 S V2 T V
      not: 쌓이지만 > 쌓여지만 / 쌓인지만 @contrast-with(-지만) / 쌓이다만 @form-of-word(쌓이다,쌓이지만)
    balanced-opposites.2:
      say: S2 명성=fame ~은=CONTRAST | V2 요란하고=loud:요란하다+and 덧없으나=ephemeral+but>ephemeral+whereas@literary-form(-으나) | S 진정한=genuine 우정=friendship ~은=CONTRAST@parallel-halves | V 조용하고=quiet+and 오래간다=lasting .
      not: 덧없으나 > 덧없어나 / 덧없은나 / 덧없이나 @form-of-word(덧없다,덧없으나)
    balanced-opposites.3:
      say: S [ 우리=we ~는=TOPIC ] | O2 과거=past-noun ~를=OBJECT | V2 한탄하기=lament | L2 위해서=so-that:위해 ~가=SUBJECT 아니라=not:아니다+but-rather@parallel-halves | O3 미래=future ~를=OBJECT | V3 준비하기=prepare | L3 위해서=so-that:위해 | V 왔습니다=come+PAST+POLITE .
      also: (O2 V2 L2 O3 V3 L3 S / O2 V2 L2 S O3 V3 L3) V
      not: ~가 아니라 > ~가 않고 / ~가 없이 / ~이 아니라 @fixed-expression(위해서가_아니라)
    balanced-opposites.4:
      say: S [ 저=i:저 ~는=TOPIC ] | P2 고독=solitude 속에서=in:속 | O2 자신=self ~을=OBJECT | V2 이해하게=understand 되었고=become+and>learn+and@parallel-halves , | P 어울림=companionship 속에서=in:속 | O 타인=other:타인 ~을=OBJECT | V 이해하게=understand 되었습니다=become+PAST>learn .
      also:
        - P2 S O2 V2 , P O V
        - 저는 어울림 속에서 타인을 이해하게 되었고, 고독 속에서 자신을 이해하게 되었습니다.
        - 저는 고독 속에서 자신을, 어울림 속에서 타인을 이해하게 되었습니다.
    balanced-opposites.5:
      say: S3 새=new 친구=friend ~가=SUBJECT | V3 생길=arise>with | L3 때마다=when-link+every | S2 [ 우리의=our ] 슬픔=sorrow ~은=CONTRAST | V2 줄고=diminish+and@parallel-halves | S 기쁨=joy ~은=CONTRAST | V 불어납니다=multiply+POLITE .
      also:
        - S2 S3 V3 L3 V2 S V
        - 새 친구가 생길 때마다 슬픔은 줄고 우리의 기쁨은 불어납니다.
    story.1:
      say: S2 시=town:시 ~가=SUBJECT | O2 방치된=derelict 낡은=old:낡다 다리=bridge ~를=OBJECT | V2 철거하려고=demolish 하자=plan-verb:하다+so | S 실바_선생님=mr-silva ~이=SUBJECT | V3 발언하려고=speak:발언하다+so-that | V 일어섰어요=stand-up+PAST .
    story.2:
      say: P 여러분=you-plural:여러분 중에=among | T2 어릴_적=child:어릴_적 | P2 그=that 다리=bridge ~에서=at | O2 낚시=fish-verb ~를=OBJECT | V2 배우지=learn 않은=not:않다 | S 분=person:분>which ~이=SUBJECT | V 계십니까=exist:계시다+QUESTION ?
      clauses: 2=in-S
    story.3:
      say: T2 우리=our 젊은_시절=youth ~에=in ~는=CONTRAST | S2 다리=bridge>it ~가=SUBJECT | O2 우리=we ~를=OBJECT | V2 받쳐_주었으니=support:받치다+so , | T 다리=bridge ~의=of 노년=old-age ~에=in ~는=CONTRAST | S 우리=we ~가=SUBJECT | V 받쳐_주어야=support:받치다 합니다=must .
    story.4:
      say: T 우렁찬=resounding 박수=applause 끝에=after:끝에 | S 누군가=someone ~가=SUBJECT | O3 보수_공사=repair-noun:보수_공사 ~를=OBJECT | V3 계획하는=plan-verb 데=NOMINALIZER | M2 얼마나=how-long:얼마나 | V2 걸리겠냐고=take-time+QUOTATIVE | V 물었어요=ask+PAST .
      clauses: 2=O 3=under-2
    story.5:
      say: S 실바_선생님=mr-silva ~은=TOPIC | T2 이십=twenty:이십 년=year 전에=earlier | V2 완성해_둔=finish:완성하다 | O 꼼꼼한=meticulous 도면=technical-drawing ~을=OBJECT | P 가방=bag ~에서=from | V 꺼냈어요=take-out+PAST>take .
      clauses: 2=in-O
  questions:
    - 실바 선생님은 청중에게 어떤 기억을 떠올리게 했어요? | 낚시를 배우던 일. | 걸어서 등교하던 일. | 큰 홍수.
    - 가방에는 무엇이 들어 있었어요? | 보수 공사 도면. | 아내의 사진. | 다리에서 나온 돌.

contracts:
  title: 계약
  patterns:
    rights-and-duties:
      name: 권리와 의무 밝히기
      shape:
        - S O V+(으)ㄹ 권리가 있다
        - S O V+(으)ㄹ 의무가 있다
        - S O V+여야 한다
      notes: formal-right-with(-(으)ㄹ_권리가_있다) formal-duty-with(-(으)ㄹ_의무가_있다) literary-form(하여야_한다)
      forms: 해야 해요 → 하여야 한다
    remote-condition:
      name: 만일의 경우 정해 두기
      shape: (만일) S V+(으)ㄹ 경우 … V+ㄴ다/는다
      notes: remote-condition-with(-(으)ㄹ_경우) remote-condition-with(만에_하나)
      forms: 생기면 → 생길 경우
  sentences:
    rights-and-duties.1:
      say: A 임차인=tenant ~은=TOPIC | O2 정원=garden ~을=OBJECT | V2 사용할=use:사용하다 | S 권리=right-entitlement>entitled@formal-right-with(-(으)ㄹ_권리) ~와=and:와 | O3 [ 이를=it:이+OBJECT ] | V3 관리할=maintain | Sb 의무=duty>obliged@formal-duty-with(-(으)ㄹ_의무) ~가=SUBJECT | V 있다=exist>be .
      clauses: 2=in-S 3=in-Sb
      not: 사용할 > 사용하기 / 사용하다 / 사용하여 @verb-form-before(권리,ATTRIBUTIVE)
    rights-and-duties.2:
      say: S 모든=all 직원=employee ~은=TOPIC | O 실험실=laboratory ~의=of 엄격한=stringent 안전=safety 수칙=rule:수칙 ~을=OBJECT | V 준수하여야=adhere 한다=must>require@formal-duty-with(하여야_한다) .
      also:
        - O S V
        - 모든 직원은 엄격한 실험실의 안전 수칙을 준수하여야 한다.
        - 모든 직원은 엄격한 실험실 안전 수칙을 준수하여야 한다.
      not: 준수하여야 한다 > 준수하야 한다 / 준수하여야 하다 / 준수하여야 있다 @formal-duty-with(하여야_한다)
    rights-and-duties.3:
      say: S 계약서=contract:계약서 ~는=TOPIC | S2 [ 우리=we ~가=SUBJECT ] | O2 [ 각=every:각 ] 청구서=invoice ~를=OBJECT | T2 삼십=thirty:삼십 일=day:일 이내에=within | V2 결제해야=pay:결제하다 한다고=must+QUOTATIVE@formal-duty-with(해야_한다) | V 규정한다=stipulate .
      clauses: 2=O
      also: (S (S2 O2 T2)-V2) V
    rights-and-duties.4:
      say: A 귀하=you:귀하@polite-you(귀하) ~는=TOPIC | M 유일한=sole 상속인=beneficiary ~으로서=as:로서 | O2 유산=inheritance ~을=OBJECT | V2 받거나=receive+or>accept+or 거부할=refuse:거부하다 | S 권리=right-entitlement@formal-right-with(-(으)ㄹ_권리) ~가=SUBJECT | V 있습니다=exist+POLITE>have .
      clauses: 2=in-S
      also:
        - M A O2 V2 S V
        - 유일한 상속인으로서 유산을 받거나 거부할 권리가 있습니다.
      not: 거부할 권리 ~가 > 거부하기 권리 ~가 / 거부하다 권리 ~가 @verb-form-before(권리,ATTRIBUTIVE) / 거부할 권리 ~를 @subject-marker(가)
    rights-and-duties.5:
      say: A2 모든=every:모든 참가자=participant ~는=TOPIC | S2 익명성=anonymity ~을=OBJECT 보장받을=get:보장받다 권리=right-entitlement@formal-right-with(-(으)ㄹ_권리) ~가=SUBJECT | V2 있으며=exist+and>have , | A 연구자=researcher:연구자 ~는=TOPIC | S [ 이를=it:이+OBJECT ] 보호할=protect 의무=duty@formal-duty-with(-(으)ㄹ_의무) ~가=SUBJECT | V 있다=exist>have .
    remote-condition.1:
      say: S2 [ 어느=any:어느 ] 한=one 당사자=party-contract ~가=SUBJECT | O2 계약상=contractual 의무=obligation ~를=OBJECT | V2 이행하지=fulfill 않을=not:않다>fail-to | L2 경우=case>if@remote-condition-with(-(으)ㄹ_경우) | S 계약=agreement:계약 ~은=TOPIC | T 즉시=immediately | V 종료된다=end-verb:종료되다 .
      also:
        - (S2 O2 V2 L2 T S / S S2 O2 V2 L2 T) V
        - 어느 한 당사자가 계약상 의무를 이행하지 않으면 계약은 즉시 종료된다.
        - 계약은 어느 한 당사자가 계약상 의무를 이행하지 않으면 즉시 종료된다.
        - O2 S2 V2 L2 S T V
      not: 않을 경우 > 않으면 경우 / 않다 경우 / 않기 경우 @verb-form-before(경우,ATTRIBUTIVE)
    remote-condition.2:
      say: O2 대출금=loan ~을=OBJECT | T2 제때=on-time | V2 상환하지=repay 못하실=fail-to+HONORIFIC | L2 경우=case>if@remote-condition-with(-(으)ㄹ_경우) | S 추가=additional 이자=interest-money ~가=SUBJECT | V 붙습니다=accrue+POLITE .
      also:
        - T2 O2 V2 L2 S V
        - 대출금을 제때 상환하지 못하시면 추가 이자가 붙습니다.
        - 제때 대출금을 상환하지 못하시면 추가 이자가 붙습니다.
      not: 못하실 경우 > 못하시면 경우 / 못하셔서 경우 @verb-form-before(경우,ATTRIBUTIVE) / 경우 못하실 @linker-last
    remote-condition.3:
      say: X2 만에_하나=if:만에_하나>unlikely@remote-condition-with(만에_하나) | S2 분쟁=dispute ~이=SUBJECT | V2 발생할=arise:발생하다>case | L2 경우=case | S 독립적인=independent 전문가=expert ~가=SUBJECT | V 중재한다=mediate .
      also: S2 X2 V2 L2 S V
    remote-condition.4:
      say: M2 그림=painting [ ~의=of ] 진위=authenticity ~에=about:에 | S2 의문=doubt-noun ~이=SUBJECT | V2 생길=arise | L2 경우=case>if@remote-condition-with(-(으)ㄹ_경우) | O 전액=whole+price [ ~을=OBJECT ] | V 환불해=refund-verb 드립니다=APPLICATIVE+HUMBLE .
      also:
        - S2 M2 V2 L2 O V
        - 그림의 진위에 의문이 생기면 전액을 환불해 드립니다.
      not: 생길 > 생기면 / 생겨 / 생기기 @verb-form-before(경우,ATTRIBUTIVE)
    remote-condition.5:
      say: X2 [ 만일=if:만일 ] | S2 구매자=buyer ~가=SUBJECT | O2 매매=sale ~를=OBJECT | V2 철회할=withdraw | L2 경우=case>if@remote-condition-with(-(으)ㄹ_경우) | O 계약금=deposit ~을=OBJECT | M 영구히=irrevocably:영구히 | V 몰수당한다=forfeit .
      also:
        - (X2 S2) O2 V2 L2 (O M) V
        - X2 O2 S2 V2 L2 (O M) V
    story.1:
      say: S 실바_선생님=mr-silva ~은=TOPIC | O2 고양이=cat ~를=OBJECT | V2 맡기기=leave-behind:맡기다 | L2 전에=before | R 미아=mia ~에게=to:에게 | O 상세한=detailed 계약서=contract:계약서 ~를=OBJECT | V 건넸다=hand-verb+PAST .
    story.2:
      say: A2 고양이=cat ~는=TOPIC | S2 소파=sofa ~를=OBJECT 쓸=use 권리=right-entitlement>entitled ~가=SUBJECT | V2 있고=exist+and>be+and , | A 미아_씨=mia>you ~는=TOPIC | T3 다섯=five 시=oclock ~에=at:에 | O3 아침밥=breakfast ~을=OBJECT | V3 차려_줄=serve:차리다 | S 의무=duty>obliged ~가=SUBJECT | V 있습니다=exist>be .
      clauses: 3=in-S
    story.3:
      say: V2 일어나지=wake-up 못할=fail-to | L2 경우=case>if | S 고양이=cat ~가=SUBJECT | M 지체=delay:지체 없이=without | O 불만=grievance ~을=OBJECT | V 표시할=express:표시하다 겁니다=FUTURE .
    story.4:
      say: S 미아=mia ~는=TOPIC | M2 성실히=diligently | V2 따랐고=obey:따르다+and , | T 일주일=week:일주일 내내=throughout>whole | Tb 한_번도=never | V 늦지=late 않았다=not:않다+PAST .
    story.5:
      say: S2 실바_선생님=mr-silva ~이=SUBJECT | V2 돌아오자=return+when-link | S 깜짝_놀란=astonished 미아=mia ~의=of 고객들=client+PLURAL ~은=TOPIC | O3 계약=contract ~을=OBJECT | V3 연장해=prolong 달라고=please:달라고+QUOTATIVE | V 간청했다=beg+PAST .
      clauses: 3=O
  questions:
    - 계약에 따라 미아는 무엇을 해야 했어요? | 다섯 시에 아침밥 주기. | 정원에 물 주기. | 저녁마다 전화하기.
    - 고객들은 왜 계약이 계속되기를 바랐어요? | 미아가 드디어 시간을 지켜서. | 미아가 가격을 내려서. | 고양이와 노는 것이 좋아서.

research:
  title: 연구
  patterns:
    to-what-extent:
      name: 어느 정도인지 말하기
      shape:
        - S … 어느 정도 V+는지 V
        - … V+는 한에서만 V
      notes: extent-with(어느_정도) indirect-question-with(-는지) extent-with(-는_한에서)
    denying-an-inference:
      name: 성급한 결론 물리치기
      shape: S V+다고 해서 … V+는/(으)ㄴ 것은 아니다
      notes: deny-inference-with(-다고_해서) fixed-pair(-다고_해서,것은_아니다)
      forms:
        - 있다 → 있다고 해서
        - 지지하다 → 지지한다고 해서
  sentences:
    to-what-extent.1:
      say: S [ 이=this ] 연구=study-noun ~는=TOPIC | S2 수면=sleep-noun 부족=lack-noun ~이=SUBJECT | R2 인지=cognitive:인지 능력=ability ~에=to:에 | M2 어느=which 정도=extent@extent-with(어느_정도) | V2 영향을_미치는지=affect+QUESTION | V 살펴본다=examine .
      clauses: 2=O
      also: (S (S2 R2 M2)-V2) V
      not: 영향을_미치는지 > 영향을_미치는 / 영향을_미친다 / 영향을_미치기 @indirect-question-with(-는지)
    to-what-extent.2:
      say: S [ 우리=we ~는=TOPIC ] | S2 소음=noise:소음 ~이=SUBJECT | O2 고래=whale [ ~의=of ] 의사소통=communication ~을=OBJECT | M2 어느=which 정도=extent@extent-with(어느_정도) | V2 방해하는지=hinder+QUESTION | T 아직=yet | V 모른다=not:모르다+know .
      clauses: 2=O
      also:
        - (S S2-(O2 M2)-V2 T) V
        - (S T) M2 S2 O2 V2 V
        - S M2 S2 O2 V2 T V
        - 소음이 고래의 의사소통을 어느 정도 방해하는지는 아직 모른다.
        - 소음이 어느 정도 고래의 의사소통을 방해하는지는 아직 모른다.
        - 아직 소음이 고래의 의사소통을 어느 정도 방해하는지는 모른다.
      not: 어느 정도 방해하는지 > 정도 어느 방해하는지 @word-before-noun(어느) / 어느 정도 방해하는 / 어느 정도 방해한지 @indirect-question-with(-는지)
    to-what-extent.3:
      say: S 가설=hypothesis ~은=TOPIC | V2 검증할=test-verb 수=can 있는=can+ATTRIBUTIVE | L2 한에서=as-long-as:한>extent@extent-with(-는_한에서) ~만=only | V 유용하다=useful .
      also: V2 L2 S V
      not: 있는 한에서 ~만 > 있다 한에서 ~만 / 있기 한에서 ~만 @verb-form-before(한,ATTRIBUTIVE) / 있는 ~만 한에서 @word-before-word(한에서,만)
    to-what-extent.4:
      say: S [ 나=i ~는=TOPIC ] | S2 내=my 선입견=preconception ~이=SUBJECT | O2 결과=result ~를=OBJECT | M2 얼마나=how-much:얼마나>degree@extent-with(얼마나) | V2 왜곡할=skew 수=can 있는지=can+QUESTION | V 과소평가했다=underestimate+PAST .
      clauses: 2=O
      also: (S (S2 O2 M2)-V2) V
    to-what-extent.5:
      say: S 예보=forecast:예보 [ ~의=of ] 정확성=accuracy ~은=TOPIC | M 지역=local 기상=meteorological 데이터=data ~에=on:에 | Mb 어느=which 정도=extent@extent-with(어느_정도) | V 좌우됩니까=depend+QUESTION ?
      also: (S M Mb) V
    denying-an-inference.1:
      say: P2 둘=two 사이=between ~에=in | S2 상관관계=correlation ~가=SUBJECT | V2 있다고=exist | L2 해서=because:해서>mean@deny-inference-with(-다고_해서) | S 하나=one ~가=SUBJECT | O 다른=other 하나=one ~를=OBJECT | V 일으키는=cause 것은=NOMINALIZER+TOPIC 아니다=not:아니다>not+mean .
      also: S2 P2 V2 L2 S O V
      not: 있다고 해서 > 있라고 해서 / 있어고 해서 / 있다고 하서 @deny-inference-with(-다고_해서)
    denying-an-inference.2:
      say: S2 저명한=eminent 교수=professor ~가=SUBJECT | V2 지지한다고=support | L2 [ 해서=because:해서@deny-inference-with(-ㄴ다고_해서) ] | S [ 그=that ] 이론=theory ~이=SUBJECT | V 옳은=correct 것은=NOMINALIZER+TOPIC 아니다=not:아니다>not+mean .
      also: S S2 V2 L2 V
      not: 지지한다고 > 지지하다고 / 지지하는다고 / 지지해다고 @form-of-word(지지하다,지지한다고)
    denying-an-inference.3:
      say: S2 변화=change-noun ~는=TOPIC | M2 [ 거의=almost ] | V2 감지하기_어렵지만=imperceptible+but , | L 그렇다고=nevertheless:그렇다고>follow-logically@deny-inference-with(그렇다고_해서) [ 해서=because:해서 ] | V 무시해도=ignore 되는=may-allowed>can 것은=NOMINALIZER+TOPIC 아닙니다=not:아니다+POLITE .
      also: S2 M2 V2 V ~L
      not: 것은 아닙니다 > 것은 않습니다 / 것을 아닙니다 / 것은 못합니다 @fixed-pair(그렇다고_해서,것은_아니다)
    denying-an-inference.4:
      say: S2 이=this 유물=artifact ~이=SUBJECT | P2 여기서=here+at | V2 발견되었다고=discover+PASSIVE>find | L2 [ 해서=because:해서@deny-inference-with(-다고_해서) ] | P3 여기서=here+at | V3 만들어졌음=make+PASSIVE+NOMINALIZER ~이=SUBJECT | V 증명되는=prove+PASSIVE 것은=NOMINALIZER+TOPIC 아니다=not:아니다 .
      clauses: 3=S
      also:
        - P2 S2 V2 L2 P3 V3 V
        - P2 V2 L2 S2 P3 V3 V
    denying-an-inference.5:
      say: M [ 그렇게=such:그렇게 ] 빈약한=meager 증거=evidence ~만=only@deny-inference-with(만으로) ~으로=from:로 | S2 이=this 식품_첨가물=food-additive ~이=SUBJECT | V2 무해하다고=harmless+QUOTATIVE | V 결론지을=conclude 수=can [ ~는=CONTRAST ] 없다=not:없다 .
      clauses: 2=O
      also:
        - S2 V2 M V
        - 그렇게 빈약한 증거만으로는 이 식품 첨가물이 무해하다고 결론지을 수 없다.
        - 이 식품 첨가물이 무해하다고 그렇게 빈약한 증거만으로는 결론지을 수 없다.
        - 그렇게 빈약한 증거만으로 이 식품 첨가물이 무해하다고는 결론지을 수 없다.
    story.1:
      say: S 니나=nina ~는=TOPIC | S2 색깔=color ~이=SUBJECT | R2 벌=bee ~의=of 행동=behavior ~에=to:에 | M2 어느=which 정도=extent | V2 영향을_주는지=influence-verb+QUESTION | V 측정하고=measure 있었다=PROGRESSIVE+PAST .
      clauses: 2=O
    story.2:
      say: S2 거의=almost 모든=every:모든 벌=bee ~이=SUBJECT | P2 사라네=sara+of 울타리=fence 옆=next-to 파란=blue:파랗다 꽃=flower ~으로=to | V2 날아갔으므로=fly:날아가다+because | S 결과=result ~는=TOPIC | C 명백해=unequivocal | V 보였다=look-seem+PAST>seem .
    story.3:
      say: S2 벌=bee>they ~이=SUBJECT | P2 거기=there | V2 모인다고=gather | L2 해서=because:해서 | O3 파란색=blue ~을=OBJECT | V3 선호한다는=prefer | L3 게=that-clause:것+SUBJECT | V 증명되는=prove+PASSIVE 건=NOMINALIZER+TOPIC 아니야=not:아니다 .
      clauses: 3=S
    story.4:
      say: X@comment-first 알고_보니=turn-out:알고_보니 | S 사라=sara ~의=of 어린=small:어리다 딸=daughter ~이=SUBJECT | M 남몰래=surreptitiously | R 벌들=bee+PLURAL ~에게=to:에게 | O 설탕물=sugar+water ~을=OBJECT | V 주고=give>serve 있었다=PROGRESSIVE+PAST .
    story.5:
      say: S 니나=nina ~는=TOPIC | O2 방법론=methodology ~을=OBJECT | V2 수정했고=revise+and , | P 발표한=publish:발표하다 논문=article:논문 ~에서=in:에서 | R 최연소=young:최연소+most 동료=colleague ~에게=to:에게 | V 감사를_표했다=thank:감사를_표하다+PAST .
  questions:
    - 벌들은 왜 울타리 옆에 모였어요? | 아이가 설탕물을 줘서. | 파란 꽃을 더 좋아해서. | 그곳에 바람이 불지 않아서.
    - 니나는 논문에서 누구에게 감사를 표했어요? | 사라의 딸. | 지도 교수. | 실바 선생님.

diplomacy:
  title: 완곡한 화법
  patterns:
    softened-disagreement:
      name: 부드럽게 반대하기
      shape:
        - 외람되지만 … V+지 않을까 싶습니다
        - V+지만 … V+는지는 잘 모르겠어요
      notes: soften-with(-지_않을까_싶다) soften-with(잘_모르겠다) soften-with(것_같다)
    tactful-refusal:
      name: 정중하게 거절하기
      shape:
        - 감사하지만 … V+기 어려울 것 같습니다
        - 유감스럽게도 … V+기 어렵습니다
      notes: tactful-refusal-with(-기_어렵다) soften-with(것_같다)
      forms: 못 해요 → 하기 어렵습니다
  sentences:
    softened-disagreement.1:
      say: X 외람되지만=with-all-due-respect | S2 이=this 전술=tactic ~은=TOPIC | M2 다소=somewhat | V2 역효과를_내지=counterproductive 않을까=not:않다+QUESTION>may | V 싶습니다=think:싶다>wonder@soften-with(-지_않을까_싶다) .
      clauses: 2=O
      also: (X M2 S2 / S2 X M2) V2 V
      not: 않을까 싶습니다 > 않을 싶습니다 / 않을까 원합니다 @soften-with(-지_않을까_싶다) / 않을까 싶어 @form-matches-listener
    softened-disagreement.2:
      say: O2 답답한_마음=frustration:답답한_마음 ~은=CONTRAST | V2 이해하지만=understand+but | S3 그_사람=he:그_사람 ~이=SUBJECT | M3 악의=malice ~로=because-of:로 | V3 그랬는지=act:그러다+whether [ ~는=CONTRAST ] | V [ 잘=well ] 모르겠어=not:모르다+know>not+certain@soften-with(잘_모르겠다) .
      clauses: 3=O
      also: O2 V2 M3 S3 V3 V
      not: 그랬는지 > 그랬은지 / 그랬어 / 그랬기 @indirect-question-with(-는지)
    softened-disagreement.3:
      say: S2 오빠=older-brother>you 말=word:말 ~이=SUBJECT | V2 맞을=right-person 수도_있지만=may:수도_있다+but | S [ 좀_더=more ] 부드러운=gentle>conciliatory 말투=tone ~가=SUBJECT | R [ 우리=we ~한테=to:한테 ] | V 도움이_되지=helpful>help 않을까=not:않다+QUESTION@soften-with(-지_않을까) ?
      also:
        - S2 V2 R S V
        - 오빠 말이 맞을 수도 있지만 부드러운 말투가 우리한테 좀 더 도움이 되지 않을까?
        - 오빠 말이 맞을 수도 있지만 우리한테 부드러운 말투가 좀 더 도움이 되지 않을까?
    softened-disagreement.4:
      say: S2 수익성=profitability ~이=SUBJECT | C2 유일한=sole 관심사=concern ~는=CONTRAST | V2 아니어서=not:아니다+be+because | S [ 저희=we:저희 ~는=TOPIC ] | O 사안=matter ~을=OBJECT | M 조금=slightly:조금@soften-with(조금) 다르게=differently | V 봅니다=see+POLITE .
      also:
        - (S2-C2-V2 S O) M V
        - 수익성이 저희 유일한 관심사는 아니어서 사안을 조금 다르게 봅니다.
        - S2 C2 V2 S M O V
    softened-disagreement.5:
      say: S2 [ 제가=i:저+SUBJECT ] | V2 잘못_알고_있을=mistaken 수도_있지만=may:수도_있다+but>perhaps+but | S 이=this 수치=figure-number ~는=TOPIC | O [ 그=that>your ] 주장=claim-noun ~을=OBJECT | V 뒷받침하지=substantiate 않는=not:않다 것=NOMINALIZER 같습니다=seem@soften-with(것_같다) .
      also: S2 V2 O S V
      not: 않는 것 같습니다 > 않다 것 같습니다 @verb-form-before(것,ATTRIBUTIVE) / 않는 같습니다 @word-needed(것) / 않는 것 같아 @form-matches-listener
    tactful-refusal.1:
      say: O2 후한=generous 제의=proposition ~는=CONTRAST | V2 감사하지만=appreciate+although | X [ 아쉽게도=unfortunately>regret ] | V 사양해야=decline 할=must 것=NOMINALIZER 같습니다=seem@tactful-refusal-with(-어야_할_것_같다) .
      also: X O2 V2 V
      not: 할 것 같습니다 > 하기 것 같습니다 @verb-form-before(것,ATTRIBUTIVE) / 할 같습니다 @word-needed(것) / 할 것 같아 @form-matches-listener
    tactful-refusal.2:
      say: X 유감스럽게도=regret | T 올해=this+year [ ~는=CONTRAST ] | O 축제=festival ~를=OBJECT | V 지원해=subsidize 드리기=APPLICATIVE+HUMBLE 어렵습니다=difficult>not+able@tactful-refusal-with(-기_어렵다) .
      also:
        - (X T O) V
        - 유감스럽게도 올해 축제는 지원해 드리기 어렵습니다.
      not: 드리기 > 드리는 / 드릴 / 드리다 @tactful-refusal-with(-기_어렵다)
    tactful-refusal.3:
      say: S2 [ 날=i+OBJECT ] 믿어_주는=trust>trust-noun 건=NOMINALIZER+TOPIC | V2 고맙지만=thank-you:고맙다+but>touched+but | O 중재자=intermediary 역할=as:역할 ~은=CONTRAST | V 사양하고=decline>not+act 싶어=want:싶다>prefer@tactful-refusal-with(사양하고_싶다) .
    tactful-refusal.4:
      say: O2 선집=anthology ~을=OBJECT | M2 [ 기꺼이=gladly ] | V2 편집하고=edit 싶지만=want:싶다+but | X 아쉽게도=unfortunately@tactful-refusal-with(아쉽게도) | S 일정=schedule ~이=SUBJECT | V 꽉_찼습니다=full:꽉_차다+POLITE .
      also: (O2 M2) V2 (X S) V
    tactful-refusal.5:
      say: O2 향후=future-adj 협업=collaboration ~을=OBJECT | V2 꺼리는=averse 것은=NOMINALIZER+TOPIC 아니지만=not:아니다+although | X 아쉽게도=unfortunately | O 이=this 조건=terms ~은=CONTRAST | V 받아들이기=accept 어렵습니다=difficult>can+not@tactful-refusal-with(-기_어렵다) .
      also:
        - O2 V2 O X V
        - X O2 V2 O V
      not: 받아들이기 > 받아들일 / 받아들여 / 받아들이지 @tactful-refusal-with(-기_어렵다)
    story.1:
      say: O2 자신=self ~을=OBJECT | C2 기타=guitar ~의=of 거장=virtuoso ~으로=as:로 | V2 여기던=consider-regard | S 오마르=omar ~는=TOPIC | T3 저녁=evening ~마다=every | P3 톰=tom ~의=of 식당=restaurant ~에서=at | V3 연주하겠다고=play-music+QUOTATIVE | V 제안했어요=offer+PAST .
      clauses: 2=in-S 3=O
    story.2:
      say: S2 제안=offer-noun ~은=CONTRAST | V2 정말=really 고맙지만=thank-you:고맙다+although>value-verb+although | R 가족=family ~한테서=from:한테서 | O 형=older-brother:형>your ~과=with:과 함께할=companionship:함께하다 시간=time ~을=OBJECT | V 빼앗을=deprive 수는=can 없지=not:없다 .
    story.3:
      say: S2 배려=thoughtful:배려 ~는=CONTRAST | V2 고마운데=thank-you:고맙다+but>be+but , | X 어쩌면=perhaps | O 우리=our 희생=sacrifice ~을=OBJECT | M 살짝=slightly:살짝 | V 과대평가하는=overestimate 걸지도_몰라=may .
    story.4:
      say: S 톰=tom ~은=TOPIC | T 결국=finally:결국 | S2 오마르=omar ~의=of 구슬픈=melancholy 노래=song ~가=SUBJECT | O2 손님=customer 두=two 명=CLASSIFIER ~을=OBJECT | V2 울린=cry+CAUSATIVE 적이_있다고=once:적이_있다+QUOTATIVE | V 고백했어요=confess+PAST .
      clauses: 2=O
    story.5:
      say: T2 이제=now:이제 | S2 오마르=omar ~는=TOPIC | T2b 마감_시간=closing-time ~에=at:에 ~만=only | V2 연주하고=play-music+and , | S 손님들=guest+PLURAL ~은=TOPIC | T 몇=a-few 분=minute 안에=within:안에 | V 흩어져요=disperse .
  questions:
    - 톰은 왜 처음에 거절했어요? | 오마르의 노래가 손님을 울린 적이 있어서. | 오마르가 돈을 너무 많이 원해서. | 식당이 너무 좁아서.
    - 오마르는 이제 언제 연주해요? | 마감 시간에. | 점심시간에. | 생일에만.

literature:
  title: 문학
  patterns:
    setting-a-scene:
      name: 장면 그리기
      shape:
        - P+에는 S V+아/어 있었다
        - S V+고 있었고 , S V+았다/었다
      notes: literary-form(-았다/었다) lasting-state(-아/어_있다) place-first
      forms:
        - 서다 → 서 있었다
        - 불다 → 불고 있었다
    foreshadowing:
      name: 앞일 암시하기
      shape:
        - S V+(으)ㄹ 줄은 미처 몰랐다
        - S V+게 될 터였다
      notes: foreshadow-with(-(으)ㄹ_줄은_몰랐다) foreshadow-with(-(으)ㄹ_터였다) literary-form(-(으)리라)
  sentences:
    setting-a-scene.1:
      say: S2 호수=lake ~는=TOPIC | M2 달빛=moonlight ~에=in | V2 반짝였고=shimmer+PAST+and , | S 먼=distant 종소리=bell+noise ~가=SUBJECT | P 골짜기=valley ~에=through:에 | V 울려_퍼졌다=echo-verb+PAST@literary-form(-었다) .
      also:
        - (S2 M2) V2 , (S P) V
        - 호수가 달빛에 반짝였고, 먼 종소리는 골짜기에 울려 퍼졌다.
        - 달빛에 호수가 반짝였고, 먼 종소리는 골짜기에 울려 퍼졌다.
      not: 울려_퍼졌다 > 울려_퍼지다 / 울려_퍼졌는다 / 울려_퍼졌어다 @past-with(-었다)
    setting-a-scene.2:
      say: P 과수원=orchard 끝=end ~에=at:에 [ ~는=TOPIC ] | S2 삐걱거리는=rickety 나무=wooden:나무 계단=staircase ~이=SUBJECT | V2 딸린=with:딸리다 | S 수수한=austere 집=house ~이=SUBJECT | V 서=stand 있었다=DURATIVE+PAST@lasting-state(-어_있다) .
      clauses: 2=in-S
      also:
        - S2 V2 S P V
        - 과수원 끝에는 삐걱거리는 나무 계단이 딸린 수수한 집이 있었다.
      not: 서 있었다 > 선 있었다 / 섰어 있었다 / 서 이었다 @lasting-state(-어_있다)
    setting-a-scene.3:
      say: P2 밖에서=outside-adv [ ~는=CONTRAST ] | S2 강풍=gale ~이=SUBJECT | V2 불었고=blow+PAST+and , | P 안에서=inside-adv [ ~는=CONTRAST ] | S 여행자들=traveler+PLURAL ~이=SUBJECT | Pb 깜빡이는=flicker 촛불=candle:촛불 주위=around ~에=in | V 웅크리고=huddle 있었다=DURATIVE+PAST@lasting-state(-고_있다) .
      also: (P2 S2) V2 , (P (S Pb) / S P Pb) V
    setting-a-scene.4:
      say: P 잠든=fall-asleep>sleep 도시=town 위=over 높이=high-adv>high , | S 외로운=solitary 부엉이=owl ~가=SUBJECT | Pb 화려한=ornate 철제=iron:철제 발코니=balcony ~에=on:에 | V 올라앉아=perch 있었다=DURATIVE+PAST@lasting-state(-아_있다) .
      also:
        - (P Pb S / S P Pb) V
        - 잠든 도시 위 화려한 철제 발코니에 외로운 부엉이가 높이 올라앉아 있었다.
        - 외로운 부엉이가 잠든 도시 위 화려한 철제 발코니에 높이 올라앉아 있었다.
        - 잠든 도시 위, 외로운 부엉이가 화려한 철제 발코니에 높이 올라앉아 있었다.
      not: 올라앉아 > 올라앉어 @vowel-harmony / 올라앉은 / 올라앉았 @lasting-state(-아_있다)
    setting-a-scene.5:
      say: S2 바닷물=ocean+water>tide ~은=TOPIC | V2 빠져나가고=ebb 있었고=PROGRESSIVE+PAST+and , | P 텅_빈=empty 항구=harbor ~에서=at [ ~는=TOPIC ] | S 소금=salt 냄새=smell-noun>smell ~가=SUBJECT | V 났다=smell+PAST@literary-form(-았다) .
      also: S2 V2 , S P V
    foreshadowing.1:
      say: S [ 그녀=she ~는=TOPIC ] | S2 이=this 사소한_일=trifle ~이=SUBJECT | O2 삶=life ~의=of 방향=course-direction ~을=OBJECT | V2 바꿀=change | L2 줄=that-clause:줄@foreshadow-with(-(으)ㄹ_줄은_몰랐다) [ ~은=TOPIC ] | X [ 미처=yet:미처 ] | V 몰랐다=not:모르다+know+PAST .
      clauses: 2=O
      also:
        - S2 O2 V2 L2 S X V
        - S X S2 O2 V2 L2 V
      not: 몰랐다 > 알았다 @negative-concord(미처) / 없었다 / 않았다 @fixed-pair(줄,모르다)
    foreshadowing.2:
      say: T 여러=several 해=year:해 뒤=later:뒤 | S [ 그=he ~는=TOPIC ] | O2 그녀의=her 알_수_없는=inscrutable 미소=smile-noun ~를=OBJECT | V2 떠올리고=remember:떠올리다+and | Tb 마침내=finally | O [ 그=its:그 ] 의미=meaning ~를=OBJECT | V 이해하게=understand 될=become 터였다=FUTURE+PAST@foreshadow-with(-(으)ㄹ_터였다) .
      also:
        - (T S) O2 V2 (Tb O) V
        - 여러 해 뒤 그는 알 수 없는 그녀의 미소를 떠올리고 마침내 그 의미를 이해하게 될 터였다.
      not: 될 터였다 > 되기 터였다 / 되어 터였다 / 되다 터였다 @foreshadow-with(-(으)ㄹ_터였다)
    foreshadowing.3:
      say: T 그때=at-that-time | S 우리=we [ 중=among ] 누구도=nobody:누구도 | S2 [ 그=that ] 보슬비=gentle+rain ~가=SUBJECT | O2 세기=century ~의=of 홍수=flood ~를=OBJECT | V2 예고하는=herald | L2 줄은=that-clause:줄@foreshadow-with(줄은) | V 짐작하지=suspect:짐작하다 못했다=not:못하다+PAST .
      clauses: 2=O
      also:
        - (T S S2-O2-V2-L2) V
        - (S T) S2 O2 V2 L2 V
    foreshadowing.4:
      say: S [ 그것=it ~은=TOPIC ] | T2 두=two 집안=family:집안 ~에=between:에 불화=rift ~가=SUBJECT 생기기=arise 전=before | V2 함께하는=together+do | C 마지막=last 여름=summer ~이=SUBJECT | V 될=become>be 터였다=FUTURE+PAST@foreshadow-with(-(으)ㄹ_터였다) .
      clauses: 2=in-C
      also:
        - 두 집안에 불화가 생기기 전, 그것은 함께하는 마지막 여름이 될 터였다.
        - 그것은 두 집안에 불화가 생기기 전 마지막 함께하는 여름이 될 터였다.
      not: 될 터였다 > 되다 터였다 / 되고 터였다 / 될 터있었다 @foreshadow-with(-(으)ㄹ_터였다)
    foreshadowing.5:
      say: T2 결국=eventually | S2 시간=time ~이=SUBJECT | O2 내가=i+SUBJECT 옳았음=correct+NOMINALIZER>vindicate ~을=OBJECT | V2 입증할=prove:입증하다>vindicate 터였으나=FUTURE+PAST+but@foreshadow-with(-(으)ㄹ_터였다) , | T 그날=that+day 저녁=evening | S 내=my 경고=warning ~는=TOPIC | O 조롱=derision ~을=OBJECT | V 받았다=receive+PAST .
      also: (T2 S2 O2) V2 , (T S) O V
    story.1:
      say: P2 강=river 위=over ~에=in | S2 안개=fog ~가=SUBJECT | V2 깔려=lie:깔리다 있었고=DURATIVE+and , | S 쓸쓸한=forlorn 그림자=figure-person:그림자 하나=one ~가=SUBJECT | O3 막차=last+bus ~를=OBJECT | V3 기다리며=wait+while | V 앉아=sit 있었다=DURATIVE+PAST .
    story.2:
      say: S3 출판사=publisher 아홉=nine 곳=CLASSIFIER ~이=SUBJECT | T3 이미=already | V3 퇴짜_놓은=reject | O2 소설=novel ~을=OBJECT | V2 곱씹고=brood 있는=PROGRESSIVE | C 레오=leo | V ~였다=be+PAST .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S 그=he ~는=TOPIC | T3 일주일=week:일주일 안에=within:안에 | V3 되돌아올=return:되돌아오다 | L3 줄은=that-clause:줄 | V2 꿈에도=EMPHASIS 모른=not:모르다+know 채=while:채 | O 원고=manuscript ~를=OBJECT | P 벤치=bench ~에=on:에 | V 두고_떠났다=leave-behind+PAST .
      clauses: 3=O2
    story.4:
      say: S 버스=bus 기사=driver:기사 ~가=SUBJECT | O2 그것=it ~을=OBJECT | V2 발견해=find:발견하다+and | T3 하룻밤_만에=overnight | V3 읽고는=read+and | R 편집자=editor ~인=be 딸=daughter ~에게=to:에게 | V 건넸다=hand-verb+PAST .
    story.5:
      say: S 원고=manuscript>it ~는=TOPIC | M 계약서=contract:계약서 , 그리고=and | O2 속편=sequel ~을=OBJECT | V2 요구하는=demand | Mb 기사=driver:기사 ~의=of 쪽지=note ~와=with:와 함께=together | V 돌아왔다=return+PAST .
      clauses: 2=in-Mb
  questions:
    - 레오는 원고를 어디에 두었어요? | 벤치에. | 버스에. | 도서관에.
    - 편집자는 누구였어요? | 버스 기사의 딸. | 버스 기사의 아내. | 미아의 친구.

layers:
  title: 겹겹의 문장
  patterns:
    nested-clauses:
      name: 생각 안에 생각 넣기
      shape: S … V+(으)ㄴ/는 S … V+다고 V
      notes: nested-clauses relative-before-noun content-before-verb
    the-aside:
      name: 한마디 끼워 넣기
      shape:
        - S , V+자면 , … V
        - S , V+겠지만 , … V
      notes: aside-after-phrase extra-information
      forms:
        - 말하다 → 말하자면
        - 기억하다 → 기억하시겠지만
  sentences:
    nested-clauses.1:
      say: R3 우리=we ~한테=to:한테 | O3 이=this 골동품=antique 시계=clock [ ~를=OBJECT ] | V3 판=sell+ATTRIBUTIVE@nested-clauses | S2 남자=man ~가=SUBJECT | O2 [ 그=its:그 ] 유래=origin ~를=OBJECT | M2 전부=all:전부>whole | V2 지어낸=fabricate | V 것_같아=seem>suspect .
      clauses: 2=C 3=in-S2
      also:
        - (R3 O3) V3 S2 (O2 M2) V2 V
        - 우리한테 이 골동품 시계를 판 그 남자가 유래를 전부 지어낸 것 같아.
        - 이 골동품 시계를 우리한테 판 그 남자가 유래를 전부 지어낸 것 같아.
      not: 판 남자 > 팔은 남자 @form-of-word(팔다,판) / 팔았어 남자 @relative-by-verb-form(-(으)ㄴ) / 남자 판 @relative-before-noun
    nested-clauses.2:
      say: S 큐레이터=curator ~는=TOPIC | S3 박물관=museum ~이=SUBJECT | V3 구입한=buy:구입하다+ATTRIBUTIVE@nested-clauses | S2 꽃병=vase ~이=SUBJECT | C2 모조품=copy-imitation | V2 ~이라고=be+QUOTATIVE | V 인정했어요=admit+PAST .
      clauses: 2=O 3=in-S2
      also: S3 V3 S2 C2 V2 S V
      not: 구입한 꽃병 > 구입했다고 꽃병 / 구입했는 꽃병 @relative-by-verb-form(-(으)ㄴ) / 꽃병 구입한 @relative-before-noun
    nested-clauses.3:
      say: T3 어제=yesterday | S3 트럭=truck ~이=SUBJECT | V3 충돌한=collide+ATTRIBUTIVE@nested-clauses | S2 운전기사들=driver+PLURAL ~이=SUBJECT | T2 아직도=still | P2 병원=hospital ~에=in | V2 있는지=be:있다+whether | V 알아=know ?
      clauses: 2=O 3=in-S2
      also:
        - (T3 S3) V3 S2 (T2 P2) V2 V
        - 어제 충돌한 트럭 운전기사들이 아직도 병원에 있는지 알아?
    nested-clauses.4:
      say: S3 편집자=editor ~가=SUBJECT | C3 불필요하다고=superfluous+QUOTATIVE | V3 여겼던=consider-regard+ATTRIBUTIVE@nested-clauses | S2 장=chapter ~이=SUBJECT | C2 독자들=reader+PLURAL ~이=SUBJECT 가장_좋아하는=favorite 부분=part ~이=SUBJECT | V2 되어서=become+because | V 기뻐요=glad .
      clauses: 3=in-S2
      also: 편집자가 불필요하다고 여겼던 부분이 독자들이 가장 좋아하는 장이 되어서 기뻐요.
    nested-clauses.5:
      say: S 의사들=doctor+PLURAL ~은=TOPIC | M3 너무=too 적게=little-amount | V3 자는=sleep+ATTRIBUTIVE@nested-clauses | S2 사람들=people ~이=SUBJECT | M2 감염=infection ~에=to:에 | M2b 더=more | V2 취약하다고=prone+QUOTATIVE | V 경고해요=warn .
      clauses: 2=O 3=in-S2
      also:
        - (S M3-V3-S2-(M2 M2b)-V2) V
        - 의사들이 너무 적게 자는 사람들은 감염에 더 취약하다고 경고해요.
        - 너무 적게 자는 사람들은 감염에 더 취약하다고 의사들이 경고해요.
      not: 자는 사람들 > 잔다고 사람들 / 자요 사람들 @relative-by-verb-form(-는) / 사람들 자는 @relative-before-noun
    the-aside.1:
      say: S [ 그=that ] 결정=decision ~은=TOPIC , | X@aside-after-phrase 솔직히=frankly>must 말하자면=say+if@extra-information , | M [ 아무=any:아무 ] 협의=consultation 없이=without | Mb 너무=too 빨리=quickly | V 내려졌어요=make:내리다+PASSIVE+PAST .
      also:
        - (S , X , / X , S) (M Mb) V
        - 그 결정은 솔직히 아무 협의 없이 너무 빨리 내려졌어요.
        - 솔직히 그 결정은 아무 협의 없이 너무 빨리 내려졌어요.
      not: 말하자면 > 말해자면 / 말하자고 / 말할자면 @fixed-expression(솔직히_말하자면)
    the-aside.2:
      say: S [ 우리=our>my ] 오빠=older-brother ~는=TOPIC , | X2 참고로=incidentally@extra-information | O2 긴=long 연설=speech ~을=OBJECT | V2 질색하는데=abhor+CONVERB , | T 거의=almost 두=two 시간=hour [ 동안=for-duration ] | V 말했어요=speak+PAST .
      also: X2 S O2 V2 , T V
    the-aside.3:
      say: S [ 그=that ] 산길=mountain+road ~은=TOPIC , | X@aside-after-phrase [ 아마=probably ] 기억하시겠지만=remember+but@extra-information , | T 겨울=winter ~에=in | C 험하기로=treacherous+as | V 악명_높아요=notoriously .
      also: (X , (S T) / T S , X ,) C V
      not: 기억하시겠지만 > 기억하겠시지만 @word-before-word(-시-,-겠-) / 기억하시지만겠 @word-before-word(-겠-,-지만) / 기억하시겠어지만 @contrast-with(-지만)
    the-aside.4:
      say: S 그녀=she>her ~는=TOPIC , | X@aside-after-phrase 과장=exaggerate ~이=SUBJECT 아니라=not:아니다@extra-information , | M 어머니=mother ~와=with:와 | Mb [ 정말=really ] 소름_끼치게=uncanny | V 닮았어요=like-similar:닮다>resemblance .
      also:
        - (S , X , / X , S) (M Mb) V
        - S M , X , Mb V
        - 그녀는, 과장이 아니라, 정말 어머니와 소름 끼치게 닮았어요.
        - 과장이 아니라, 그녀는 정말 어머니와 소름 끼치게 닮았어요.
      not: ~이 아니라 > ~을 아니라 / ~이 않고 / ~가 아니라 @fixed-expression(과장이_아니라)
    the-aside.5:
      say: S 우리=our 방법=method ~은=TOPIC , | X@aside-after-phrase 그것=it ~도=also 방법=method ~이라면=be+if>call-name+if@extra-information , | T 처음에=at-first [ ~는=CONTRAST ] | C 꽤=rather 주먹구구식=haphazard | V ~이었어요=be+PAST .
      also: (X , (S T) / T S , X ,) C V
    story.1:
      say: S 레오=leo ~는=TOPIC | R3 등장인물=character-story ~에=to:에 | V3 영감을_준=inspire | S2 친구들=friend+PLURAL ~이=SUBJECT | O2 소설=novel 속=in:속 자기=their:자기 모습=portrait:모습 ~을=OBJECT | V2 불쾌해할까_봐=resent+CONVERB | V 두려워했어요=fear-verb+PAST .
      clauses: 3=in-S2
    story.2:
      say: S 그=that 소설=novel ~은=TOPIC , | X@aside-after-phrase 인정하건대=admit , | O 친구들=friend+PLURAL>their ~의=of 별난_버릇=idiosyncrasy ~을=OBJECT 죄다=all:죄다 | M 자세히=in-detail | V 묘사하고=describe 있었어요=DURATIVE+PAST .
    story.3:
      say: X@comment-first 당혹스럽게도=consternation:당혹스럽다 | S 오만한=haughty 여왕=queen ~의=of 모델=model-original ~인=be 노박_사장님=ms-novak ~이=SUBJECT | V2 좀=please 보자고=see+QUOTATIVE | V 했어요=say:하다+PAST>ask-request .
      clauses: 2=O
    story.4:
      say: S3 다들=everyone:다들 | C3 까다롭다고=difficult:까다롭다+QUOTATIVE | V3 하는=say:하다>call-name | S2 그=that 여왕=queen ~이=SUBJECT | C2 유일하게=sole 분별_있는=sensible 등장인물=character-story | V2 ~이라고=be+QUOTATIVE | V 생각해요=think .
      clauses: 2=O 3=in-S2
    story.5:
      say: L 그러고는=then:그러고는 | M 책망=reproach 한마디=one+word 없이=without | O 맞춤법=spelling 오류=mistake:오류 마흔=forty 개=CLASSIFIER ~가=SUBJECT 적힌=write:적다+PASSIVE 목록=list ~을=OBJECT | V 건넸어요=hand-verb+PAST .
  questions:
    - 노박 사장님은 여왕을 어떻게 생각했어요? | 분별 있다고. | 잔인하다고. | 지루하다고.
    - 노박 사장님은 레오에게 무엇을 줬어요? | 오류 목록. | 변호사가 쓴 편지. | 사인받을 책.

near-misses:
  title: 아슬아슬한 순간
  patterns:
    deciding-factor:
      name: 결정적인 요인 밝히기
      shape:
        - C+이/가 아니었다면 … V+았을/었을 거예요
        - C+만 아니라면 … V+(으)ㄹ 텐데요
      notes: were-it-not-with(이/가_아니었다면) were-it-not-with(만_아니라면)
    on-the-verge:
      name: 일어나기 직전임을 말하기
      shape:
        - S V+기 직전이에요
        - S V+(으)려던 참이었어요
        - S V+(으)ㄹ 지경이에요
      notes: on-the-verge-with(직전) on-the-verge-with(-(으)려던_참) on-the-verge-with(-(으)ㄹ_지경)
  sentences:
    deciding-factor.1:
      say: C2 연간=annual 보조금=subsidy ~이=SUBJECT | V2 아니었다면=not:아니다+be+if@were-it-not-with(이_아니었다면) | S 극장=theater ~은=TOPIC | T 오래전에=long-ago | V 문을_닫았을=close:문을_닫다+PAST 거예요=PRESUMPTIVE .
      also: (C2 V2 T S / S C2 V2 T) V
      not: ~이 아니었다면 > ~을 아니었다면 @fixed-pair(이/가,아니다) / ~이 않았다면 / ~이 못했다면 @were-it-not-with(이_아니었다면)
    deciding-factor.2:
      say: C2 사장님=boss:사장님>your ~의=of 현명한=wise 조언=counsel ~이=SUBJECT | V2 아니었다면=not:아니다+be+if@were-it-not-with(이_아니었다면) | S [ 저=i:저 ~는=TOPIC ] | O 그=that 계약서=contract:계약서 ~에=on:에 | V 서명했을=sign+PAST 거예요=PRESUMPTIVE .
      also: (C2 V2 O S / S C2 V2 O) V
    deciding-factor.3:
      say: C2 매일=every:매일>daily 설거지하는=wash+dishes 고역=drudgery ~만=only | V2 아니라면=not:아니다+be+if@were-it-not-with(만_아니라면) | S [ 제=my:제 ] 직업=job ~은=TOPIC | V 완벽할=perfect 텐데요=CONDITIONAL .
      also: S C2 V2 V
      not: 아니라면 > 아니다면 / 아닌다면 @form-of-word(아니다,아니라면) / 않다면 @were-it-not-with(만_아니라면)
    deciding-factor.4:
      say: S2 [ 우리=our ] 골키퍼=goalkeeper ~의=of 놀라운=remarkable 민첩성=agility ~이=SUBJECT | V2 없었더라면=without:없다+if@were-it-not-with(이_없었더라면) | P 결승전=final-match ~에서=at | V 졌을=lose-game+PAST 거예요=PRESUMPTIVE .
      also:
        - P S2 V2 V
        - 골키퍼의 놀라운 민첩성이 없었더라면 우리 결승전에서 졌을 거예요.
      not: ~이 없었더라면 > ~을 없었더라면 @subject-marker(이) / ~이 없더라면 @unreal-past-with(-었더라면) / ~이 않았더라면 @absence-with(없다)
    deciding-factor.5:
      say: C2 소심함=timidity ~만=only | V2 아니라면=not:아니다+be+if@were-it-not-with(만_아니라면) | S 모두=everyone [ ~가=SUBJECT ] | O 그의=his 음악적=music 소질=aptitude ~을=OBJECT | V 알=know 텐데요=CONDITIONAL .
      also:
        - (C2 V2 O S / S C2 V2 O) V
        - 그의 소심함만 아니라면 모두가 음악적 소질을 알 텐데요.
        - 그의 소심함만 아니라면 음악적 소질을 모두가 알 텐데요.
    on-the-verge.1:
      say: S2 회사=company ~가=SUBJECT | C2 무너지기=fall:무너지다>collapse-noun 직전=verge@on-the-verge-with(-기_직전) | V2 ~이었을=be+PAST | L2 때=when-link | S [ 한=one ] 자선가=philanthropist ~가=SUBJECT | O 빚=debt ~을=OBJECT | V 갚아_줬어요=repay:갚다+PAST>pay .
      also:
        - (S2-C2-V2-L2 S) O V
        - S2 C2 V2 L2 O S V
      not: 무너지기 > 무너진 / 무너지는 / 무너져 @on-the-verge-with(-기_직전)
    on-the-verge.2:
      say: P 이=this 강들=river+PLURAL ~에=in [ ~는=TOPIC ] | T2 지금=now [ ~은=CONTRAST ] | C2 멸종=extinction 직전=verge@on-the-verge-with(직전) | V2 ~인=be | S 물고기=fish:물고기 ~가=SUBJECT | T 한때=formerly | V 넘쳐_났어요=teem+PAST .
      clauses: 2=in-S
      also:
        - (P T2-C2-V2-S T) V
        - 지금은 멸종 직전인 물고기가 한때는 이 강들에 넘쳐 났어요.
        - 한때는 이 강들에 지금은 멸종 직전인 물고기가 넘쳐 났어요.
        - 이 강들에 한때는 지금은 멸종 직전인 물고기가 넘쳐 났어요.
        - 지금은 멸종 직전인 물고기가 이 강들에 한때는 넘쳐 났어요.
    on-the-verge.3:
      say: S [ 저=i:저 ~는=TOPIC ] | O2 비서=assistant ~를=OBJECT | V2 꾸짖으려던=rebuke+VOLITIONAL | L2 참에=about-to:참>verge@on-the-verge-with(-(으)려던_참) | O 제=my:제 실수=mistake ~를=OBJECT | V 알아차렸어요=notice+PAST .
      also:
        - O2 V2 L2 S O V
        - 저는 제 비서를 꾸짖으려던 참에 실수를 알아차렸어요.
      not: 꾸짖으려던 > 꾸짖려던 @form-by-previous-sound(-으려던) / 꾸짖으려고 / 꾸짖기 @on-the-verge-with(-(으)려던_참)
    on-the-verge.4:
      say: T 수년간=several+year [ ~의=of ] 추측=conjecture 끝에=after:끝에 | S 과학자들=scientist+PLURAL ~은=TOPIC | O 수수께끼=mystery ~를=OBJECT | C 풀기=unravel 직전=verge@on-the-verge-with(-기_직전) | V ~이에요=be .
      also:
        - S T O C V
        - T O S C V
      not: 풀기 직전 > 푸는 직전 / 풀 직전 / 직전 풀기 @on-the-verge-with(-기_직전)
    on-the-verge.5:
      say: A [ 그녀=she ~는=TOPIC ] | M2 [ 그=that ] 소식=news ~에=by:에 | V2 너무=so-degree:너무 기뻐서=glad+so>elated+so | C 눈물=tear ~이=SUBJECT 날=arise:나다 지경=verge:지경@on-the-verge-with(-(으)ㄹ_지경) | V ~이었어요=be+PAST .
      also: M2 (A V2) C V
    story.1:
      say: S2 톰=tom ~이=SUBJECT | V2 막=just:막 잠들려던=fall-asleep | L2 참에=about-to:참>verge | S 개=dog ~가=SUBJECT | M 미친_듯이=hysterically | V 짖기=bark 시작했어요=begin+PAST .
    story.2:
      say: O2 개=dog>animal ~를=OBJECT | V2 진정시킬=calm-verb 수_없었던=unable | S 톰=tom>he ~은=TOPIC | M 마지못해=reluctantly | P 식당=restaurant ~까지=to:까지 | V 따라갔어요=follow+PAST .
      clauses: 2=in-S
    story.3:
      say: P 주방=kitchen:주방 ~에서=in:에서 ~는=TOPIC | S 뜨거운=hot 가스레인지=stove 위=on ~의=of 그을린=singe 수건=towel ~이=SUBJECT | C 불붙기=catch-fire 직전=verge>about-to | V ~이었어요=be+PAST .
    story.4:
      say: C2 그=that 영웅적인=heroic 개=dog ~가=SUBJECT | V2 아니었다면=not:아니다+be+if | S 톰=tom ~은=TOPIC | O 모든_것=everything ~을=OBJECT | V 잃었을=lose:잃다+PAST 거예요=PRESUMPTIVE .
    story.5:
      say: L 그러나=however | S 정작=EMPHASIS 영웅=hero-brave ~은=TOPIC | O2 가스레인지=stove ~는=CONTRAST | V2 거들떠보지도_않고=ignore:거들떠보지도_않다+and | O 냉장고=refrigerator ~만=only | M 애틋하게=wistfully | V 바라보고=gaze 있었어요=PROGRESSIVE+PAST .
  questions:
    - 무엇에 불이 붙기 직전이었어요? | 수건. | 커튼. | 메뉴판.
    - 개가 정말 관심을 둔 것은 무엇이었어요? | 냉장고. | 연기. | 밖에 있는 고양이.

economy:
  title: 말 아끼기
  patterns:
    leaving-out-repeats:
      name: 되풀이되는 말 생략하기
      shape: S+은/는 O , S+은/는 O V
      notes: repeat-left-out parallel-halves verb-last
    former-and-latter:
      name: 순서대로 다시 가리키기
      shape:
        - 전자는 V+고 후자는 V
        - S+와/과 S 각각 … V
      notes: former-latter-with(전자,후자) respectively-with(각각)
  sentences:
    leaving-out-repeats.1:
      say: S2@parallel-halves 어떤=some:어떤 사람들=people ~은=CONTRAST | P2@repeat-left-out 즉흥성=spontaneity ~에서=in:에서 , | S 다른=other 사람들=people ~은=CONTRAST | P 꼼꼼히=carefully:꼼꼼히 계획한=plan-verb 일과=routine ~에서=in:에서 | O 행복=happiness ~을=OBJECT | V 찾는다=find .
      clauses: 2=main
      also:
        - S2 O P2 , S P V
        - S2 P2 , S O P V
      not: 즉흥성 ~에서 > 즉흥성 ~에게 / 즉흥성 ~이 / 즉흥성 ~의 @parallel-halves
    leaving-out-repeats.2:
      say: A2 여동생=younger-sister ~은=TOPIC | M2@repeat-left-out 과학=science ~에=for:에 , | A 저=i:저 ~는=TOPIC | M 요리=cooking ~에=for:에 | S 재주=knack ~가=SUBJECT | V 있어요=exist>have .
      clauses: 2=main
      also: A M , A2 M2 S V
      not: 과학 ~에 > 과학 ~을 / 과학 ~에게 / 과학 ~의 @parallel-halves
    leaving-out-repeats.3:
      say: O [ 그=that ] 소설=novel ~을=OBJECT | S 첫_번째=first 평론가=critic ~는=CONTRAST | C@repeat-left-out 서정적이라고=lyrical+QUOTATIVE , | Sb 두_번째=second ~는=CONTRAST | Cb@repeat-left-out 감상적이라고=sentimental+QUOTATIVE , | Sc 세_번째=third ~는=CONTRAST | Cc 지루하다고=tedious+QUOTATIVE | V 평했다=call-name:평하다+PAST .
      also:
        - S O C , Sb Cb , Sc Cc V
        - S C , Sb Cb , Sc Cc O V
        - S C , Sb Cb , Sc O Cc V
    leaving-out-repeats.4:
      say: S [ 우리=we ~는=TOPIC ] | R 발표=presentation ~에=to:에 | O@repeat-left-out 두=two 시간=hour [ ~을=OBJECT ] , | Rb 질문=question ~에=to:에 [ ~는=CONTRAST ] | Ob 단=only:단 십=ten:십 분=minute ~을=OBJECT | V 할애했어요=allot+PAST .
      also:
        - S O R , Ob Rb V
        - 발표에는 두 시간을, 질문에는 단 십 분을 할애했어요.
        - 우리는 발표에는 두 시간을, 질문에 단 십 분을 할애했어요.
        - 우리는 질문에는 단 십 분을, 발표에 두 시간을 할애했어요.
      not: 시간 ~을 > 시간 ~이 / 시간 ~에서 @parallel-halves / 시간 ~를 @form-by-previous-sound(을)
    leaving-out-repeats.5:
      say: S [ 그녀=she ~는=TOPIC ] | O3 회의=meeting ~를=OBJECT | V3 피하려고=avoid+so-that | V2 아픈=sick>illness 척할=feign:척하다 수도_있었지만=can+PAST+but | V 그러지=thus:그러다@stand-in-word(그러다) 않기로=not:않다 했어요=do+PAST>choose .
      clauses: 3=under-2
      also:
        - O3 V3 (S V2) V
        - O3 V3 V2 S V
    former-and-latter.1:
      say: A2 [ 저=i:저 ~는=TOPIC ] | S2 고양이=cat ~와=and:와 개=dog ~가=SUBJECT | V2 있는데=exist+and>have , | S3 전자=former-first@former-latter-with(전자,후자) ~는=CONTRAST | V3 게으르고=lazy+and | S 후자=latter ~는=CONTRAST | V 활발해요=energetic .
      also: 저는 개와 고양이가 있는데, 후자는 게으르고 전자는 활발해요.
      not: 후자 ~는 > 후자 ~은 @form-by-previous-sound(는) / 후자 ~를 / 후자 ~의 @parallel-halves
    former-and-latter.2:
      say: P 본관=main+building ~과=and:과 별관=annex ~에=in [ ~는=TOPIC ] | S 방=room ~이=SUBJECT | X 각각=respectively@respectively-with(각각) | M 스무=twenty 개=CLASSIFIER ~와=and:와 열두=twelve 개=CLASSIFIER | V 있다=exist>have .
      also:
        - P X S M V
        - 본관과 별관에는 방이 각각 스무 개, 열두 개 있다.
        - 본관과 별관에는 각각 방이 스무 개, 열두 개 있다.
        - 별관과 본관에는 방이 각각 열두 개와 스무 개 있다.
        - S P X M V
      not: 각각 스무 > 각각 스물 @form-of-word(스물,스무) / 각각 ~을 스무 @word-not-needed(을) / 각자 스무 @word-for-this-sense(각각,각자)
    former-and-latter.3:
      say: P2 아첨=flattery ~과=and:과 솔직한=candid 비판=criticism 중에서=between:중 | V2 골라야=choose 한다면=must+if | S [ 저=i:저 ~는=TOPIC ] | O 후자=latter@former-latter-with(전자,후자) ~를=OBJECT | V 택하겠어요=choose:택하다>prefer .
      also:
        - S P2 V2 O V
        - 아첨과 솔직한 비판 중에서 골라야 한다면 후자를 저는 택하겠어요.
      not: 후자 ~를 > 후자 ~을 @form-by-previous-sound(를) / 후자 ~에 / 후자 ~의 @object-marker(를)
    former-and-latter.4:
      say: S [ 그들의=their ] 아들=son ~과=and:과 딸=daughter ~은=TOPIC | X 각각=respectively@respectively-with(각각) | O 동물학=zoology ~과=and:과 인류학=anthropology ~을=OBJECT | V 공부하고=study 있다=PROGRESSIVE .
      also:
        - S O X V
        - 그들의 딸과 아들은 각각 인류학과 동물학을 공부하고 있다.
    former-and-latter.5:
      say: S2 [ 우리=we ~는=TOPIC ] | O2 목재=wood ~와=and:와 강철=steel [ ~을=OBJECT ] 둘_다=both | V2 고려했지만=consider+PAST+but | S 후자=latter@former-latter-with(전자,후자) ~만=only | M 충분히=sufficiently | V 튼튼했어요=durable+PAST .
      also:
        - O2 S2 V2 S M V
        - 우리는 목재와 강철을 고려했지만 후자만 충분히 튼튼했어요.
    story.1:
      say: S2 톰=tom ~과=and:과 오마르=omar ~가=SUBJECT | P2 수프=soup 경연_대회=contest ~에=in | V2 나갔는데=take-part:나가다+and , | S 전자=former-first ~는=CONTRAST | M 자신_있게=confidently , | Sb 후자=latter ~는=CONTRAST | Mb 실수로=by-mistake | V 참가했다=take-part+PAST .
    story.2:
      say: S 톰=tom ~은=CONTRAST | O 어마어마한=formidable 희귀=rare 향신료=spice 모음=collection:모음 ~을=OBJECT , | Sb 오마르=omar ~는=CONTRAST | Ob 달랑=only:달랑>sole 양파=onion 하나=one ~를=OBJECT | V 가져왔다=bring+PAST .
    story.3:
      say: X@comment-first 놀랍게도=amazement:놀랍다 | S 요리사=cook-noun ~와=and:와 교사=teacher:교사 ~는=TOPIC | Xb 각각=respectively | O 이_등=second:이_등 ~과=and:과 일_등=first:일_등 ~을=OBJECT | V 차지했다=finish-rank+PAST .
    story.4:
      say: S 오마르=omar ~는=TOPIC | S3 자신=self>he ~이=SUBJECT | O3 톰=tom ~의=of 여분=spare 냄비=pot ~를=OBJECT | R3 심사_위원들=judge-contest+PLURAL ~에게=to:에게 | V3 들고_갔다는=carry:들고_가다 | L3 것=that-clause:것 ~을=OBJECT | V2 알고=know+and>discover | V 경악했다=aghast+PAST .
      clauses: 3=O2
    story.5:
      say: S2 톰=tom ~은=TOPIC | O2 자신=self ~에게=to:에게 진=lose-game 것=NOMINALIZER ~을=OBJECT | M2 너그럽게=magnanimous | V2 받아들였고=accept+and>be , | L 그래서=so | O 메달=medal ~은=CONTRAST | S 톰=tom>he ~이=SUBJECT , | Ob 꽃=flower ~은=CONTRAST | Sb 오마르=omar ~가=SUBJECT | V 가졌다=keep:가지다+PAST .
  questions:
    - 오마르는 왜 우승했어요? | 실수로 톰의 수프를 내서. | 희귀한 향신료를 써서. | 심사 위원들이 양파를 좋아해서.
    - 오마르는 무엇을 가졌어요? | 꽃. | 메달. | 냄비.

the-last-word:
  title: 마지막 한마디
  patterns:
    conceding-then-returning:
      name: 인정한 뒤 내 주장으로 돌아오기
      shape:
        - 물론 S V+기는 하지만 … V
        - V+는/(으)ㄴ 것은 사실이지만 … V
      notes: concede-return-with(물론,-기는_하지만) although-with(것은_사실이지만)
      forms:
        - 낡다 → 낡기는 했지만
        - 구식이다 → 구식이기는 하지만
    all-the-more:
      name: 그래서 더욱 그렇다고 말하기
      shape: S V+기에 더욱 V
      notes: all-the-more-with(더욱) reason-with(-기에)
      forms:
        - 바쁘다 → 바쁘기에
        - 없었다 → 없었기에
  sentences:
    conceding-then-returning.1:
      say: X 물론=admittedly | S [ 그=that ] 방법=method ~은=TOPIC | C2 구식=outmoded | V2 ~이기는=be+CONTRAST 하지만=but@concede-return-with(물론,-기는_하지만) | T 여전히=still:여전히 | M [ 다른=other ] 어떤=any 것=thing ~보다=than | V 잘=well 통해요=work-function:통하다 .
      also:
        - (X S) C2 V2 (T M) V
        - 물론 그 방법은 구식이기는 하지만 여전히 어떤 다른 것보다 잘 통해요.
        - X C2 V2 S (T M) V
      not: ~이기는 하지만 > ~이기는 있지만 / ~인 하지만 / ~이기를 하지만 @fixed-expression(-기는_하지만)
    conceding-then-returning.2:
      say: O3 많은=many 작업=task:작업 ~을=OBJECT | V3 자동화할=automate 수_있는=can | L3 것은=that-clause:것+TOPIC | V2 사실이지만=true+but@although-with(것은_사실이지만) | S 인간의=human 판단력=judgment ~은=TOPIC | T 여전히=still:여전히>remain | V 가장_중요해요=paramount .
      clauses: 3=S2
      also:
        - O3 V3 L3 V2 T S V
        - S O3 V3 L3 V2 T V
    conceding-then-returning.3:
      say: S [ 그=he ~는=TOPIC ] | C2 은둔자=recluse | V2 ~일지는=be+may 몰라도=may+but@concede-return-with(-일지는,몰라도) | O 이웃=neighbor [ ~을=OBJECT ] 돕기=help [ ~를=OBJECT ] | V 거절한=refuse 적은=ever:적>never 없어요=not:없다 .
      also: C2 V2 S O V
      not: ~일지는 몰라도 > ~일지는 알아도 / ~일지는 몰라서 / ~이다는 몰라도 @fixed-expression(-(으)ㄹ지는_몰라도)
    conceding-then-returning.4:
      say: V3 피곤했던=tired+PAST | L3 건=that-clause:것+TOPIC | V2 인정하지만=concede+but@concede-return-with(인정하지만,그렇다고) , | L [ 그렇다고=nevertheless:그렇다고>that ] | S 깎아내리는=disparaging 말=remark:말 ~이=SUBJECT | V 정당화되지=excuse-verb+PASSIVE [ ~는=CONTRAST ] 않아=not:않다 .
      clauses: 3=O2
    conceding-then-returning.5:
      say: X2 물론=of-course | S2 [ 우리=we ~도=also ] | V2 꺼림칙하기는=qualm+CONTRAST 했지만=AUXILIARY+PAST+but@concede-return-with(물론,-기는_했지만) | S3 계획=plan ~이=SUBJECT | V3 성공했다는=succeed+PAST | S 사실=fact ~은=TOPIC | V 변함없어요=remain:변함없다 .
      clauses: 3=in-S
      also: S2 X2 V2 S3 V3 S V
      not: 꺼림칙하기는 했지만 > 꺼림칙한 했지만 / 꺼림칙하기는 있었지만 / 꺼림칙해는 했지만 @fixed-expression(-기는_하지만)
    all-the-more.1:
      say: S 그녀의=her 성공=success ~은=TOPIC | S2 본받을=emulate 사람=person>nobody ~이=SUBJECT | V2 없었기에=not:없다+have+because | M 더욱=all-the-more@all-the-more-with(더욱) | V 놀라워요=remarkable .
      also: S2 V2 (S M) V
      not: 없었기에 > 없었기를 / 없었는에 / 없었기가 @reason-with(-기에)
    all-the-more.2:
      say: S2 집=house ~이=SUBJECT | M2 아이들=child+PLURAL ~로=with:로 | V2 가득했기에=full+PAST+because | S [ 그=that ] 침묵=silence ~은=TOPIC | M 더욱=all-the-more@all-the-more-with(더욱) | V 섬뜩했어요=unnerving+PAST .
      also:
        - ((S2 M2) V2 (S M) / S (S2 M2) V2 M) V
        - 그 집은 아이들로 가득했기에 침묵이 더욱 섬뜩했어요.
        - 그 집이 아이들로 가득했기에 침묵은 더욱 섬뜩했어요.
        - 집은 아이들로 가득했기에 그 침묵이 더욱 섬뜩했어요.
    all-the-more.3:
      say: M2 [ 그렇게=so-degree ] | V2 바쁘시기에=busy+HONORIFIC+because | S 찾아와=visit:찾아오다>visit-noun 주신=APPLICATIVE+HONORIFIC 것=NOMINALIZER ~이=SUBJECT | M 더욱=all-the-more@all-the-more-with(더욱) | V 소중해요=precious>value-verb .
      also: (M2 V2 M S / S M2 V2 M) V
      not: 바쁘시기에 > 바쁘시기를 / 바쁘신에 / 바쁘셔기에 @reason-with(-기에)
    all-the-more.4:
      say: S [ 그=that ] 실수=mistake ~는=TOPIC | P2 정확성=accuracy ~에_관한=about:에_관하여 책=book ~에=in | V2 나오기에=appear:나오다+because | M 더욱=all-the-more@all-the-more-with(더욱) | V 아이러니해요=ironic .
      also:
        - P2 V2 (S M) V
        - 정확성에 관한 그 책에 나오기에 실수는 더욱 아이러니해요.
    all-the-more.5:
      say: P2 인근=vicinity ~에=in | S2 다른=other 도서관=library>other ~이=SUBJECT | V2 없기에=not:없다+exist+because | E [ 우리=we ~에게는=to:에게+TOPIC ] | S 이=this 도서관=library ~이=SUBJECT | M 더욱=all-the-more@all-the-more-with(더욱) | V 필요합니다=need+POLITE .
      also:
        - ((P2 S2)-V2 E) (S M) V
        - (P2 S2) V2 S E M V
        - S P2 S2 V2 E M V
        - E S P2 S2 V2 M V
      not: 없기에 > 없는에 / 없기를 / 없다에 @reason-with(-기에)
    story.1:
      say: P2 이=this 도시=town ~에=to:에 | V2 온=come>arrive | L2 지=since:지>after | T 십=ten:십 년=year ~이=SUBJECT 되던=become 날=day , | S 미아=mia ~는=TOPIC | O 친구들=friend+PLURAL ~을=OBJECT 모두=all:모두 | P 저녁_식사=dinner ~에=to:에 | V 초대했어요=invite+PAST .
    story.2:
      say: X2 물론=admittedly | O2 여러분=you-plural:여러분 ~을=OBJECT | T2 자주=often | V2 기다리게=wait 하기는=CAUSATIVE 했지만=AUXILIARY+but , | T 오늘_밤=tonight ~은=CONTRAST | S 제가=i:저+SUBJECT | M 제일=most:제일 먼저=first-adv>first | V 도착했어요=arrive+PAST .
    story.3:
      say: C2 이방인=stranger ~으로=as:로 | P2 이곳=here:이곳 ~에=to:에 | V2 왔기에=come+PAST+because | S 여러분=you-plural:여러분>your ~의=of 우정=friendship ~이=SUBJECT | M 더욱=all-the-more | V 소중해요=precious .
    story.4:
      say: M 암묵적인=tacit 합의=agreement:합의 ~에_따라=by:에_따라 , | S2 레오=leo ~가=SUBJECT | O2 미아=mia ~의=of 손목시계=watch-noun ~를=OBJECT | M2 한=one 시간=hour 빠르게=quickly:빠르게>ahead | V2 맞춰_놓았다는=set-clock | L2 사실=fact>that-clause ~은=TOPIC | S 아무도=nobody | V 언급하지=mention 않았어요=not:않다+PAST .
      clauses: 2=O
    story.5:
      say: X 우리=our>dear 미아_씨=mia , | T2 항상=always | V2 시간을_잘_지키지는=punctual 않을지=not:않다 몰라도=may+but | T 언제나=always:언제나 | C 기다릴=wait>wait-noun 가치가_있는=worth 사람=person | V ~이었어요=be+PAST .
  questions:
    - 미아는 무엇을 기념하고 있었어요? | 이 도시에 온 지 십 년이 된 것. | 생일. | 새 스튜디오.
    - 미아는 왜 제일 먼저 도착했어요? | 레오가 시계의 시간을 바꿔 놓아서. | 택시를 타서. | 다른 사람들이 길을 잃어서.
