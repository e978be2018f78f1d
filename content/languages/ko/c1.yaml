emphasis:
  title: 강조
  patterns:
    singling-out:
      name: 사람이나 사물을 콕 집어 말하기
      shape: … V+(으)ㄴ/는 것은 바로 C+이에요/예요
      notes: single-out-with(바로) action-as-noun-with(것)
      forms:
        - 니나가 발견했어요 → 발견한 것은 바로 니나예요
        - 것은 → 건
    leading-up:
      name: 핵심으로 이끌기
      shape:
        - S V+는 것은 C+이에요/예요
        - S V+는 것은 C+뿐이에요
      notes: lead-up-with(-는_것은) topic-marker(은)
  sentences:
    singling-out.1:
      say: P2 오래된=old 다리=bridge 근처=near ~에서=at | O2 화석=fossil ~을=OBJECT | V2 발견한=find:발견하다 | L2 것=NOMINALIZER ~은=TOPIC | C [ 바로=EMPHASIS@single-out-with(바로) ] 니나=nina | V ~였어요=be+PAST .
      clauses: 2=S
      also: O2 P2 V2 L2 C V
      not: 것 ~은 바로 니나 > ~은 바로 니나 @word-needed(것) / 것 ~에 바로 니나 @topic-marker(은) / 것 ~은 니나 바로 @word-before-noun(바로)
    singling-out.2:
      say: O2 이=this 디자인=design ~을=OBJECT | C2 [ 그토록=so-degree:그토록 ] 아름답게=beautiful | V2 만드는=make | L2 것=NOMINALIZER ~은=TOPIC | C [ 바로=EMPHASIS@single-out-with(바로) ] 단순함=simplicity | V ~이에요=be .
      clauses: 2=S
      also: C2 O2 V2 L2 C V
      not: 만드는 > 만들는 @form-of-word(만들다,만드는) / 만들다 / 만들어 @verb-form-before(것,ATTRIBUTIVE)
    singling-out.3:
      say: O3 스튜디오=studio ~를=OBJECT | V3 닫고=close 싶었을=want:싶다+PAST | L3 때=when-link | O2 [ 저=i:저 ~를=OBJECT ] | V2 안심시켜=reassure 주신=APPLICATIVE+HONORIFIC | L2 분=person:분+HONORIFIC ~은=TOPIC | C [ 바로=EMPHASIS@single-out-with(바로) ] 사장님=boss:사장님>you | V ~이셨어요=be+PAST+HONORIFIC .
      clauses: 2=S 3=under-2
    singling-out.4:
      say: S2 [ 우리=we ~가=SUBJECT ] | T2 처음으로=first-time | P2 큰=large:크다 프로젝트=project ~에서=at | V2 협업한=collaborate | L2 곳=place ~은=TOPIC | C [ 바로=EMPHASIS@single-out-with(바로) ] 도쿄=tokyo | V ~였어요=be+PAST .
      clauses: 2=S
      also: (S2 T2 P2) V2 L2 C V
      not: 협업한 곳 > 협업했는 곳 / 협업했어요 곳 @relative-by-verb-form(-(으)ㄴ) / 협업한 어디 @word-for-this-sense(곳,어디)
    singling-out.5:
      say: O2 동료들=colleague+PLURAL ~을=OBJECT | V2 기분_상하게_하는=offend | L2 것=NOMINALIZER ~은=TOPIC | C [ 그의=his ] 비판=criticism ~이=SUBJECT 아니라=not:아니다+but-rather@single-out-with(이_아니라) | Cb 빈정거림=sarcasm | V ~이에요=be .
      clauses: 2=S
      also:
        - 동료들을 기분 상하게 하는 것은 비판이 아니라 그의 빈정거림이에요.
        - 그의 동료들을 기분 상하게 하는 것은 비판이 아니라 빈정거림이에요.
    leading-up.1:
      say: E2 [ 저=i:저 ~에게=to:에게 ] | V2 필요한=need | L2 것=NOMINALIZER>what@lead-up-with(것은) ~은=TOPIC | C 환기=ventilation [ ~가=SUBJECT ] 잘되는=well+become>good | Cb 널찍한=spacious 방=room | V ~이에요=be .
      clauses: 2=S
      also: 저에게 필요한 것은 널찍한, 환기가 잘되는 방이에요.
      not: 필요한 것 > 필요하는 것 @form-of-word(필요하다,필요한) / 필요한 무엇 @word-for-this-sense(것,무엇) / 필요한 @word-needed(것)
    leading-up.2:
      say: S2 우리=we ~가=SUBJECT | R2 니나=nina ~에게=about:에게 | M2 가장=most | V2 감탄하는=admire | L2 점=NOMINALIZER>what@lead-up-with(점은) ~은=TOPIC | C 힘든=difficult:힘들다 시기=times-period ~에=in 보여_주는=show 회복력=resilience | V ~이에요=be .
      clauses: 2=S
      also:
        - (S2 R2 M2) V2 L2 C V
        - (R2 M2) V2 L2 C V ~S2
        - 가장 감탄하는 점은 니나가 힘든 시기에 보여 주는 회복력이에요.
        - 가장 감탄하는 점은 힘든 시기에 니나가 보여 주는 회복력이에요.
    leading-up.3:
      say: S2 연구원들=researcher+PLURAL ~이=SUBJECT | V2 걱정하는=worry>worry-someone | L2 것=NOMINALIZER>what@lead-up-with(것은) ~은=TOPIC | C 우리=our 강=river [ ~의=of ] 생물_다양성=biodiversity 상실=loss | V ~이에요=be .
      clauses: 2=S
      also: 연구원들이 걱정하는 것은 우리 강 생물 다양성의 상실이에요.
      not: 걱정하는 것 ~은 > 걱정하다 것 ~은 @verb-form-before(것,ATTRIBUTIVE) / 걱정하는 것 ~을 @topic-marker(은) / 걱정하는 무엇 ~은 @word-for-this-sense(것,무엇)
    leading-up.4:
      say: T2 지루한=tedious 회의=meeting 후에=after | S2 [ 제가=i:저+SUBJECT ] | V2 원하는=want | L2 것=NOMINALIZER@lead-up-with(것은) ~은=TOPIC | C 상쾌한=refreshing 산책=walk-noun ~뿐=only:뿐>all | V ~이에요=be .
      clauses: 2=S
      also:
        - (S2 T2 V2 L2 / S2 V2 L2 T2) C V
        - 지루한 회의 후에 제가 원하는 것은 상쾌한 산책이에요.
      not: 산책 ~뿐 > ~뿐 산책 @word-after-noun(뿐) / 산책 ~을 ~뿐 @word-not-needed(을) / 산책 ~뿐 ~가 @word-not-needed(가)
    leading-up.5:
      say: T2 [ 가장=most ] 먼저=first-adv | V2 [ 해야=do ] 할=should:해야_하다 | L2 일=matter:일>what@lead-up-with(일은) ~은=TOPIC | C 부엌=kitchen 가전제품=appliance [ ~의=of ] 플러그를=unplug+PART 모두=every:모두 뽑는=unplug 것=NOMINALIZER | V ~이에요=be .
      clauses: 2=S
      also:
        - 가장 먼저 해야 할 일은 부엌의 가전제품 플러그를 모두 뽑는 것이에요.
        - 가장 먼저 해야 할 것은 부엌 가전제품의 플러그를 모두 뽑는 일이에요.
        - 가장 먼저 해야 할 것은 부엌의 가전제품 플러그를 모두 뽑는 일이에요.
    story.1:
      say: S 실바_선생님=mr-silva ~은=TOPIC | T 아침=morning ~마다=every | P2 텃밭=garden:텃밭 ~에서=from | S2 모종=seedling ~이=SUBJECT 또=again:또>other 하나=one | V2 사라진=disappear | L2 것=that-clause:것 ~을=OBJECT | V 발견했어요=discover+PAST .
      clauses: 2=O
    story.2:
      say: O2 제=my:제 채소=vegetable ~를=OBJECT | V2 망치는=destroy:망치다 | L2 건=NOMINALIZER+TOPIC | X 분명=certain:분명 | C 톰_씨네=tom>your 개=dog | V ~예요=be .
      clauses: 2=S
    story.3:
      say: S 톰=tom ~은=TOPIC | M 마지못해=reluctantly | M2 실바_선생님=mr-silva>he ~과=with:과 | O2 텃밭=garden:텃밭 ~을=OBJECT | V2 지켜보며=watch:지켜보다+while | O 쌀쌀한=chilly 밤=night ~을=OBJECT | V 보내기로=spend-time 했어요=decide:하다>agree-consent .
    story.4:
      say: T2 자정=midnight ~에=at:에 | S2 두_사람=they:두_사람 ~이=SUBJECT | V2 본=see | L2 것=NOMINALIZER>what ~은=TOPIC | P3 상추=lettuce ~를=OBJECT 향해=toward | V3 행진하는=march-verb | C 달팽이=snail 군단=army:군단 | V ~이었어요=be+PAST .
      clauses: 2=S 3=in-C
    story.5:
      say: T 다음=next 날=day | S 개=dog ~는=TOPIC | O 공식적인=formal 사과=apology ~와=and:와 거대한=enormous 뼈다귀=bone:뼈다귀 ~를=OBJECT | V 받았어요=receive+PAST .
  questions:
    - 채소를 망친 것은 무엇이었어요? | 달팽이. | 비둘기. | 톰의 개.
    - 개는 사과 말고 또 무엇을 받았어요? | 뼈다귀. | 공. | 담요.

whatever-happens:
  title: 무슨 일이 있어도
  patterns:
    no-matter-how:
      name: 정도와 상관없음을 말하기
      shape: 아무리 V+아도/어도 … V
      notes: no-matter-with(아무리) fixed-pair(아무리,-아도/어도)
      forms:
        - 피곤하다 → 아무리 피곤해도
        - 보이다 → 아무리 … 보이더라도
    covering-every-case:
      name: 모든 경우 아우르기
      shape:
        - 무슨/누가/어디 … V+든 … V
        - V+든 안 V+든 … V
      notes: no-matter-with(-든) whether-or-not-with(-든_안_…_-든)
      forms:
        - 가다 → 어디를 가든
        - 했다 → 누가 했든
  sentences:
    no-matter-how.1:
      say: S 사라=sara ~는=TOPIC | M2 아무리=no-matter@no-matter-with(아무리) | V2 피곤해도=tired+even-if | T 항상=always | O 환자들=patient+PLURAL ~을=OBJECT | M 세심하게=tactful | V 대해요=act:대하다>be .
      also:
        - (S M2-V2) (T O M) V
        - S O M2 V2 (T M) V
      not: 피곤해도 > 피곤해서 / 피곤하니까 / 피곤하고 @fixed-pair(아무리,-아도/어도)
    no-matter-how.2:
      say: S2 [ 네가=you+SUBJECT ] | M2 아무리=no-matter@no-matter-with(아무리) | V2 아부해도=flatter+even-if | O [ 내=my ] 차=car [ ~는=CONTRAST ] | V 안=not 빌려줄=lend 거야=FUTURE .
      also: ((S2 M2)-V2 O) V
      not: 아무리 아부해도 > 아무리 아부해서 / 아무리 아부하니까 @fixed-pair(아무리,-아도/어도) / 아무 아부해도 @word-for-this-sense(아무리,아무)
    no-matter-how.3:
      say: O2 발코니=balcony ~를=OBJECT | M2 아무리=no-matter@no-matter-with(아무리) | T2 [ 자주=often ] | V2 청소해도=clean-verb+even-if | S 비둘기=pigeon ~는=TOPIC | T 항상=always | V 돌아와요=return .
      also:
        - ((O2 M2 T2 / M2 (O2 T2))-V2 S) T V
        - (O2 M2 T2 / M2 (O2 T2)) V2 T S V
    no-matter-how.4:
      say: S 기자=journalist ~는=TOPIC | M2 아무리=no-matter@no-matter-with(아무리) | C2 그럴듯하게=plausible | V2 들려도=sound-verb+even-if | O [ 모든=every:모든 ] 소문=rumor ~을=OBJECT | V 확인해야=check 해요=must .
      also: (S M2-C2-V2 O) V
      not: 들려도 > 들려서 / 들리도 / 들리려고 @fixed-pair(아무리,-아도/어도)
    no-matter-how.5:
      say: S2 과제=task ~가=SUBJECT | M2 아무리=no-matter@no-matter-with(아무리) | V2 벅차=daunting 보이더라도=look-seem+even-if>seem | S 이=this 여성들=woman:여성+PLURAL ~은=TOPIC | V 끝낼=finish 거예요=FUTURE .
      also: ((S2 M2)-V2 S) V
    covering-every-case.1:
      say: P2 직장=work-noun:직장 ~에서=at | S2 무슨=whatever:무슨 일=matter:일 [ ~이=SUBJECT ] | V2 생기든=happen:생기다+no-matter@no-matter-with(-든) | T 언제든=always:언제든 | R 나=i ~한테=to:한테 | V 털어놔도=confide 돼=may-allowed>can .
      also:
        - (P2 S2) V2 (T R) V
        - (T R) (P2 S2) V2 V
      not: 생기든 > 생기던 @word-for-this-sense(-든,-던) / 생겨든 / 생길든 @no-matter-with(-든)
    covering-every-case.2:
      say: S2 누가=who+SUBJECT>whoever | O2 이=this 기발한=ingenious 장치=mechanism ~를=OBJECT | V2 설계했든=design-verb+PAST+no-matter@no-matter-with(-든) | S [ 그_사람=he:그_사람>whoever ~은=TOPIC ] | M 시계=clock ~에_대해=about | Mb 많이=much | V 알고=know 있었어요=DURATIVE+PAST .
      also: (S2 O2) V2 (S M) Mb V
    covering-every-case.3:
      say: S2 결과=result ~가=SUBJECT | V2 마음에=like:마음에_들다+PART 들든=like:마음에_들다+no-matter>like+whether@whether-or-not-with(-든_안_…_-든) 안=not 들든=like:마음에_들다+no-matter | S [ 우리=we ~는=TOPIC ] | O 청구서=invoice [ ~를=OBJECT ] | V 결제해야=pay:결제하다 해=must .
      also:
        - (S2-V2 S O) V
        - 결과가 마음에 들든 안 들든 청구서는 결제해야 해.
        - 결과가 마음에 들든 안 들든 우리 청구서를 결제해야 해.
      not: 안 들든 > 들든 안 @negation-before-verb / 안 들면 / 안 들지 @whether-or-not-with(-든_안_…_-든)
    covering-every-case.4:
      say: S 미아=mia ~는=TOPIC | P2 어디=where>wherever [ ~를=OBJECT ] | V2 가든=go+no-matter@no-matter-with(-든) | O 스케치북=sketchbook ~과=and:과 연필=pencil 몇=a-few 자루=CLASSIFIER [ ~를=OBJECT ] | V 가져가요=take .
      also: (S P2-V2 O) V
      not: 가든 > 가던 @word-for-this-sense(-든,-던) / 간든 / 가는든 @no-matter-with(-든)
    covering-every-case.5:
      say: O2 어느=which>whichever 일정=itinerary ~을=OBJECT | V2 고르시든=choose+no-matter@no-matter-with(-든) | P 반도=peninsula ~에서=at | O 이틀=two:이틀 [ 밤=night ] ~을=OBJECT | V 보내시게=spend-time+HONORIFIC 돼요=become .
      also: O2 V2 O P V
    story.1:
      say: S 오마르=omar ~는=TOPIC | S3 무슨=whatever:무슨 일=matter:일 ~이=SUBJECT | V3 있어도=exist+even-if>happen | P2 파티=party ~에서=at | O2 기타=guitar ~를=OBJECT | V2 치겠다고=play-music:치다+QUOTATIVE | R 딸=daughter ~에게=to:에게 | V 약속했어요=promise+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: L 그런데=but:그런데 | T 그날=that+day , | M2 아무리=no-matter 열심히=hard-adv | V2 찾아도=search+even-if | S 기타=guitar ~가=SUBJECT | V 보이지=see:보이다>find 않았어요=not:않다+PAST .
    story.3:
      say: S2 악기=instrument ~가=SUBJECT | V2 있든=exist+no-matter>have+whether 없든=not:없다+no-matter | S 아이=child 열=ten 명=CLASSIFIER ~이=SUBJECT | O 콘서트=concert ~를=OBJECT | V 기대하고=expect:기대하다 있어=PROGRESSIVE .
    story.4:
      say: S2 오마르=omar>he ~는=TOPIC | O2 냄비=pot ~와=and:와 나무=wooden:나무 숟가락=spoon ~을=OBJECT | V2 나눠_줬고=hand-out+PAST+and , | S 즉흥=spontaneous:즉흥 콘서트=concert ~는=TOPIC | C 굉장한=phenomenal 성공=success | V ~이었어요=be+PAST .
    story.5:
      say: S [ 그게=that:그것+SUBJECT ] | T2 지금까지=now+until>ever | P2 당신=your:당신 냄비=pot ~에서=from | V2 나온=come:나오다+out | M 것=thing 중에=among | C 최고=good:최고+most | V ~야=be .
      clauses: 2=in-M
  questions:
    - 오마르에게 무슨 문제가 있었어요? | 기타를 잃어버렸어요. | 손을 다쳤어요. | 노래를 잊어버렸어요.
    - 아이들은 냄비로 무엇을 했어요? | 음악을 연주했어요. | 수프를 끓였어요. | 탑을 쌓았어요.

hindsight:
  title: 돌이켜 보면
  patterns:
    another-present:
      name: 과거가 달랐다면 지금 어떨지 상상하기
      shape: V+았더라면/었더라면 지금 … V+고 있을 거예요
      notes: mixed-condition unreal-past-with(-았더라면/었더라면) unreal-result-with(-(으)ㄹ_텐데)
    deducing-the-past:
      name: 지난 일 추리하기
      shape:
        - S V+(으)ㄴ 게 틀림없어요
        - S V+았을/었을 리가 없어요
        - S V+았을지도/었을지도 몰라요
      notes: past-deduction-with(-(으)ㄴ_게_틀림없다) past-deduction-with(-았을/었을_리가_없다) possibility-with(-을지도_모르다)
  sentences:
    another-present.1:
      say: T2 어젯밤=last-night [ ~에=in ] | O2 휴대폰=phone:휴대폰 [ ~을=OBJECT ] | V2 충전했더라면=charge-battery+PAST+if@mixed-condition | T 지금=now | O [ 길=way-route>lost ~을=OBJECT ] | V 헤매고=lost:헤매다 있지=PROGRESSIVE 않을=not:않다 텐데=CONDITIONAL .
      also:
        - (T2 O2) V2 (T O) V
        - 어젯밤에 휴대폰을 충전했더라면 지금 길 헤매고 있지 않을 텐데.
      not: 충전했더라면 > 충전하면 / 충전한다면 @tense-matches-time / 충전하더라면 @unreal-past-with(-았더라면/었더라면)
    another-present.2:
      say: O2 [ 더=more ] 좋은=good 신발=shoe [ ~을=OBJECT ] | V2 신었더라면=wear:신다+PAST+if@mixed-condition | T 지금=now | S 물집=blister [ ~이=SUBJECT ] | V 없을=not:없다+have 텐데=CONDITIONAL .
      also: O2 V2 S T V
      not: 신었더라면 > 신더라면 @unreal-past-with(-았더라면/었더라면) / 신았더라면 @vowel-harmony / 입었더라면 @word-for-this-sense(신다,입다)
    another-present.3:
      say: O2 견습_과정=apprenticeship ~을=OBJECT | V2 마쳤더라면=finish:마치다+PAST+if@mixed-condition | S [ 그=he ~는=TOPIC ] | T 지금쯤=now>today | C 목수=carpenter ~가=SUBJECT | V 되어=become>be 있을=DURATIVE 거예요=PRESUMPTIVE .
      also: (O2 V2 (S T) / S O2 V2 T) C V
    another-present.4:
      say: O2 유산=inheritance ~을=OBJECT | V2 탕진하지=squander 않았더라면=not:않다+PAST+if@mixed-condition | S [ 그들=they ~은=TOPIC ] | T 아직도=still | O 과수원=orchard ~을=OBJECT | V 소유하고=own-verb 있을=DURATIVE 거예요=PRESUMPTIVE .
      also: (O2 V2 (S T O) / S O2 V2 (T O)) V
      not: 않았더라면 > 않더라면 @unreal-past-with(-았더라면/었더라면) / 없었더라면 / 아니었더라면 @negation-with(-지_않다)
    another-present.5:
      say: S2 부모님=parent:부모님 ~이=SUBJECT | M2 그렇게=so-degree [ 많이=much ] | V2 희생하지=sacrifice-verb 않았더라면=not:않다+PAST+if@mixed-condition | S 사라=sara ~는=TOPIC | T 지금=now>today | C 의사=doctor | V ~일까요=be+PRESUMPTIVE ?
      also: ((S2 M2) V2 (S T) / S (S2 M2) V2 T) C V
    deducing-the-past.1:
      say: P2 사방에=everywhere | S2 부스러기=crumb ~가=SUBJECT | V2 있는=exist | L2 걸_보니=judging-by:걸_보니>because | S 누군가=someone | O 케이크=cake [ ~를=OBJECT ] | V 먹은=eat+PAST 게=NOMINALIZER 틀림없어요=must-deduction@past-deduction-with(-(으)ㄴ_게_틀림없다) .
      also:
        - (P2 S2) V2 L2 (S O) V
        - 사방에 부스러기 있는 걸 보니 누군가가 케이크를 먹은 게 틀림없어요.
      not: 먹은 > 먹었는 / 먹었다 / 먹어야 @past-deduction-with(-(으)ㄴ_게_틀림없다)
    deducing-the-past.2:
      say: T2 [ 바로=only:바로 ] 작년=last-previous+year ~에=in | V2 갱신했으니까=renew+PAST+because | S 여권=passport ~이=SUBJECT | V 만료됐을=expire+PAST 리=reason:리>can@past-deduction-with(-었을_리가_없다) [ ~가=SUBJECT ] 없어=not:없다 .
      also: S T2 V2 V
      not: 만료됐을 > 만료된 / 만료됐다 / 만료됐는 @past-deduction-with(-었을_리가_없다)
    deducing-the-past.3:
      say: S [ 제가=i:저+SUBJECT ] | O2 사무실=office [ ~을=OBJECT ] | V2 정리하다가=tidy-verb+while | O 영수증=receipt ~을=OBJECT | V 잘못_뒀을지도=misplace+PAST 몰라요=may@past-deduction-with(-었을지도_모르다) .
      also: (S O2-V2 O) V
    deducing-the-past.4:
      say: S2 라디에이터=radiator ~가=SUBJECT | V2 차가운=cold | L2 걸_보니=judging-by:걸_보니>so | T 밤사이=night+during [ ~에=in ] | S 난방=heating ~이=SUBJECT | V 멈춘=stop+PAST 게=NOMINALIZER 틀림없어요=must-deduction@past-deduction-with(-(으)ㄴ_게_틀림없다) .
      also: S2 V2 L2 S T V
    deducing-the-past.5:
      say: S 등반가들=mountaineer+PLURAL ~은=TOPIC | M 험한=treacherous>difficult 지형=terrain 때문에=because-of | V 되돌아갔을지도=turn-back+PAST 몰라요=may@past-deduction-with(-았을지도_모르다) .
      also: M S V
      not: 되돌아갔을지도 몰라요 > 되돌아갔지도 몰라요 / 되돌아갔을지도 있어요 / 되돌아갔을지도 알아요 @past-deduction-with(-았을지도_모르다)
    story.1:
      say: S2 미아=mia ~는=TOPIC | P2 스튜디오=studio 문=door 앞=in-front ~에서=at | O2 제비꽃=violet 다발=bouquet:다발 ~을=OBJECT | V2 발견했지만=find:발견하다+but | S 쪽지=note ~는=CONTRAST | V 없었어요=not:없다+exist+PAST .
    story.2:
      say: S 언니=you:언니 ~를=OBJECT 짝사랑하는=admirer 소심한=timid 사람=person ~이=SUBJECT | V2 두고=leave-behind+and | V 도망간=run-away 게=NOMINALIZER 틀림없어=must-deduction .
    story.3:
      say: T2 제때=on-time | V2 출근했더라면=come:출근하다+work-noun+if | C3 누구=who | V3 ~인지=be+QUESTION | V 알=know 텐데=CONDITIONAL .
      clauses: 3=O
    story.4:
      say: S2 둘=two>they ~이=SUBJECT | T2 하루=day:하루 종일=all:종일 | V2 추측만_하고=speculate+only 있는데=PROGRESSIVE+CONVERB , | S 오마르=omar ~가=SUBJECT | O3 사라=sara ~에게=for:에게 줄=give 선물=gift ~을=OBJECT | V3 찾으며=look-for+while | V 뛰어_들어왔어요=rush-in+PAST .
    story.5:
      say: O2 신발_끈=shoelace ~을=OBJECT | V2 묶다가=tie+while | O 꽃=flower ~을=OBJECT | P 여기=here | V 두고_간=leave-behind 게=NOMINALIZER 틀림없어=must-deduction !
  questions:
    - 꽃은 사실 누구에게 줄 것이었어요? | 사라. | 미아. | 니나.
    - 오마르는 왜 꽃을 내려놓았을까요? | 신발 끈을 묶으려고. | 전화를 받으려고. | 열쇠를 찾으려고.

saying-it-briefly:
  title: 간결하게 말하기
  patterns:
    act-after-act:
      name: 앞선 일을 다음 일에 짧게 잇기
      shape:
        - S O V+고 나서 … V
        - O V+고 나니 S V
        - … V+(으)ㄴ S … V
      notes: after-with(-고_나서) consequence-with(-고_나니) shared-subject
    accompanying-circumstance:
      name: 동시에 일어나는 일 덧붙이기
      shape:
        - S V+(으)ㄴ 채 … V
        - S V+(으)며 … V
      notes: accompanying-with(-(으)ㄴ_채) accompanying-with(-(으)며)
      forms:
        - 쥐다 → 쥔 채
        - 웃다 → 웃으며, 웃으면서
  sentences:
    act-after-act.1:
      say: S 노박_사장님=ms-novak ~은=TOPIC | O2 계약서=contract:계약서 [ ~의=of ] 모든=every:모든 페이지=page ~를=OBJECT | V2 꼼꼼히_검토하고=scrutinize | L2 나서=after:나서@after-with(-고_나서) | T 마침내=finally | V 서명하셨어요=sign+PAST+HONORIFIC .
      also:
        - O2 V2 L2 (S T) V
        - 노박 사장님은 모든 계약서 페이지를 꼼꼼히 검토하고 나서 마침내 서명하셨어요.
        - S T O2 V2 L2 V
      not: 꼼꼼히_검토하고 > 꼼꼼히_검토했고 @linking-verb-form(-고_나서) / 꼼꼼히_검토한 / 꼼꼼히_검토해 @after-with(-고_나서)
    act-after-act.2:
      say: P2 캐나다=canada ~에서=in:에서 | V2 자란=grow-up+ATTRIBUTIVE@relative-by-verb-form(-(으)ㄴ) | S 저=i:저 ~는=TOPIC | M 길고=long+and 추운=cold:춥다 겨울=winter ~에=to:에 | V 익숙해요=accustomed .
      clauses: 2=in-S
    act-after-act.3:
      say: O2 부엌=kitchen ~을=OBJECT | V2 리모델링하고=renovate | L2 나니=after:나니+so@consequence-with(-고_나니) | O3 새=new 가구=furniture [ ~를=OBJECT ] | V3 살=buy>for | S 돈=money ~이=SUBJECT | V 남지=remain 않았어요=not:않다+PAST .
      clauses: 3=in-S
      not: 리모델링하고 > 리모델링했고 @linking-verb-form(-고_나니) / 리모델링한 / 리모델링하기 @consequence-with(-고_나니)
    act-after-act.4:
      say: S 연구원들=researcher+PLURAL ~은=TOPIC | O2 표본=specimen ~을=OBJECT | M2 충분히=enough | V2 모으고=collect | L2 나서=after:나서@after-with(-고_나서) | P 실험실=laboratory ~로=to | V 돌아왔어요=return+PAST .
      also: (S (O2 M2)-V2-L2) P V
      not: 모으고 > 모았고 @linking-verb-form(-고_나서) / 모은 / 모아 @after-with(-고_나서)
    act-after-act.5:
      say: M2 한_번=once | V2 사기를_당한=cheat-swindle+PASSIVE@relative-by-verb-form(-(으)ㄴ) | S 톰=tom ~은=TOPIC | T 이제=now:이제 | O 유난히=unusually 싼=cheap 물건=goods:물건>offer-noun ~을=OBJECT | V 경계해요=wary .
      clauses: 2=in-S
      also: (M2-V2-S T O) V
    accompanying-circumstance.1:
      say: S 레오=leo ~는=TOPIC | P2 한=one 손=hand ~에=in | O2 표=ticket ~를=OBJECT | V2 움켜쥔=clutch | L2 채=while:채@accompanying-with(-(으)ㄴ_채) | P 승강장=platform ~을=OBJECT [ 따라=along ] | V 달렸어요=run+PAST .
      also: (S (P2 O2)-V2-L2 P) V
      not: 움켜쥔 > 움켜쥐는 / 움켜쥘 / 움켜쥐기 @accompanying-with(-(으)ㄴ_채)
    accompanying-circumstance.2:
      say: S [ 우리=we ~는=TOPIC ] | M2 추위=cold-noun ~로=because-of:로 | S2 손가락=finger ~이=SUBJECT | V2 곱은=numb:곱다 | L2 채=while:채@accompanying-with(-(으)ㄴ_채) | O 마지막=last 버스=bus ~를=OBJECT | V 기다렸어요=wait+PAST .
      also: (S (M2 S2)-V2-L2 O) V
    accompanying-circumstance.3:
      say: S 나이_든=elderly 두=two 친구=friend ~는=TOPIC | O2 젊은_시절=youth ~을=OBJECT | V2 회상하며=reminisce+while@accompanying-with(-(으)며) | P 정원=garden ~에=in | V 앉아=sit 있었어요=DURATIVE+PAST .
      also:
        - (S O2-V2 P) V
        - 두 나이 든 친구는 젊은 시절을 회상하며 정원에 앉아 있었어요.
        - 두 나이 든 친구는 정원에 젊은 시절을 회상하며 앉아 있었어요.
        - 젊은 시절을 회상하며 두 나이 든 친구는 정원에 앉아 있었어요.
      not: 회상하며 > 회상하으며 @form-by-previous-sound(-며) / 회상해며 / 회상한며 @accompanying-with(-(으)며)
    accompanying-circumstance.4:
      say: P2 창밖=window+outside-of ~에서=at | S2 차들=car+PLURAL ~이=SUBJECT | V2 빵빵거리는=honk | L2 통에=with:통에@reason-with(-는_통에) | O 일=work-noun ~에=on:에 | V 집중할=concentrate 수=can [ ~가=SUBJECT ] 없어요=not:없다 .
      also:
        - S2 P2 V2 L2 O V
        - O (P2 S2) V2 L2 V
    accompanying-circumstance.5:
      say: S 승객들=passenger+PLURAL ~은=TOPIC | M2 오랜=long:오랜 지연=delay ~에=about:에 | V2 투덜거리면서=grumble+while@accompanying-with(-(으)면서) | P 답답한=stuffy 기차=train ~에서=from | V 내렸어요=descend:내리다+PAST>leave .
      also: (S M2-V2 P) V
      not: 투덜거리면서 > 투덜거렸면서 @linking-verb-form(-(으)면서) / 투덜거려면서 @accompanying-with(-(으)면서) / 투덜거리으면서 @form-by-previous-sound(-면서)
    story.1:
      say: T2 밤=night ~에=at:에 | O2 식당=restaurant 문=door ~을=OBJECT | V2 닫고=close | L2 나서=after:나서 | S 톰=tom ~은=TOPIC | P3 상자=box 사이=among:사이 ~에서=at | S3 무언가=something | V3 부스럭거리는=rustle | O 소리=noise>rustle ~를=OBJECT | V 들었어요=hear+PAST .
      clauses: 3=in-O
    story.2:
      say: S 톰=tom>he ~은=TOPIC | M 두근거리는=pound-beat 가슴=heart ~으로=with:로 | P2 손=hand ~에=in | O2 프라이팬=frying-pan ~을=OBJECT | V2 든=hold 채=while:채 | P 소리=noise 나는=arise:나다 쪽=side ~으로=toward:로 | V 살금살금_갔어요=creep+PAST .
    story.3:
      say: P 거기=there ~에=in ~는=TOPIC | M 도둑=thief 대신=instead-of | O2 빵=bread 조각=piece ~을=OBJECT | V2 갉아_먹는=gnaw | S 떠돌이=stray 새끼_고양이=kitten ~가=SUBJECT | V 있었어요=exist+PAST>find .
      clauses: 2=in-S
    story.4:
      say: S 꼬마=small:꼬마 손님=guest ~은=TOPIC | O2 톰=tom ~의=of 가장=most 좋은=good 생선=fish ~을=OBJECT | V2 먹고=eat | L2 나서=after:나서 | P 톰=tom ~의=of 모자=hat 속=in:속 ~에서=at | V 잠들었어요=fall-asleep+PAST .
    story.5:
      say: S 이=this 조그만=tiny 미식가=gourmet ~는=TOPIC | T2 이제=now:이제 저녁=evening ~마다=every | P2 그곳=there:그곳 ~에서=at | V2 식사하면서=dine+while | O 계산=bill:계산 ~은=CONTRAST | T 한_번도=never | V 안=not 했어요=do+PAST>pay .
  questions:
    - 소리를 낸 것은 무엇이었어요? | 새끼 고양이. | 도둑. | 고슴도치.
    - 손님은 어디에서 잠들었어요? | 톰의 모자 속에서. | 상자 속에서. | 프라이팬 안에서.

reports:
  title: 보고서
  patterns:
    naming-an-action:
      name: 행위를 명사로 말하기
      shape:
        - …의 복원 … V+ㄴ다/는다
        - …와의 협업 … V+았다/었다
      notes: action-as-noun-with(복원) modifier-linker(의) literary-form(-ㄴ다/는다)
      forms:
        - 다리를 복원하다 → 다리의 복원, 다리 복원
        - 대학과 협업하다 → 대학과의 협업
        - 줄여요 → 줄인다
    formal-links:
      name: 격식 있게 잇기
      shape:
        - M+(으)로 인해 … V
        - M+에 따라 … V
        - M+와/과 관련하여 … V
        - M+을/를 고려하여 … V
      notes: formal-link-with((으)로_인해) formal-link-with(에_따라) formal-link-with(와/과_관련하여)
  sentences:
    naming-an-action.1:
      say: A 오래된=old 다리=bridge [ ~의=of ] 복원=restoration@action-as-noun-with(복원) ~에=for:에 [ ~는=TOPIC ] | S 적어도=at-least 이=two:이 년=year [ ~이=SUBJECT ] | V 걸릴=take-time 것이다=FUTURE@literary-form(것이다) .
      also: 오래된 다리는 복원에 적어도 이 년이 걸릴 것이다.
      not: 복원 > 복원하다 / 복원하는 / 복원해 @action-as-noun-with(복원)
    naming-an-action.2:
      say: S 극장=theater 철거=demolition@action-as-noun-with(철거) ~는=TOPIC | O 지역=local 주민들=resident+PLURAL [ ~의=of ] 빗발치는=heavy-intense:빗발치다>wave 항의=complaint ~를=OBJECT | V 불러일으켰다=provoke+PAST .
      also:
        - O S V
        - 극장 철거는 빗발치는 지역 주민들의 항의를 불러일으켰다.
        - 극장의 철거는 빗발치는 지역 주민들 항의를 불러일으켰다.
      not: 철거 > 철거하다 / 철거한 / 철거해 @action-as-noun-with(철거)
    naming-an-action.3:
      say: S 정기적인=regular 장비=equipment 점검=inspection@action-as-noun-with(점검) ~은=TOPIC | O 사고=accident 가능성=likelihood ~을=OBJECT | M 상당히=substantially | V 줄인다=reduce .
      also: (S O M) V
    naming-an-action.4:
      say: S 대학=university:대학 ~과=with:과 ~의=of@modifier-linker(의) 협업=collaboration ~은=TOPIC | C 새로운=new:새롭다 종=species ~의=of 발견=discovery@action-as-noun-with(발견) ~으로=to | V 이어졌다=lead-to+PAST .
      also: 대학과의 협업은 새로운 종 발견으로 이어졌다.
      not: ~과 ~의 > ~의 ~과 @word-before-word(과,의) / ~와 ~의 @form-by-previous-sound(과) / ~과 ~를 @modifier-linker(의)
    naming-an-action.5:
      say: M 여객선=ferry 운항=service-transport:운항 중단=suspension@action-as-noun-with(중단) ~으로=because-of:로 | S 몇몇=a-few:몇몇 마을=village ~이=SUBJECT | Mb 완전히=completely | V 고립되었다=isolated+PAST .
      also: (S M Mb / M Mb S) V
    formal-links.1:
      say: M 구조적=structural 손상=damage ~을=OBJECT 고려하여=in-view-of@formal-link-with(을_고려하여) | S 도서관=library ~은=TOPIC | T 무기한=indefinitely | V 휴관한다=closed:휴관하다 .
      also:
        - S M T V
        - 구조적 손상으로 도서관은 무기한 휴관한다.
        - 도서관은 구조적 손상으로 무기한 휴관한다.
        - 구조적 손상을 고려하여 도서관은 무기한으로 휴관한다.
        - 도서관은 구조적 손상을 고려하여 무기한으로 휴관한다.
      not: ~을 > ~에 / ~으로 / ~과 @fixed-pair(을/를,고려하여)
    formal-links.2:
      say: T2 지난주=last-previous+week [ ~에=in ] | V2 보내_주신=send+HONORIFIC | M 청구서=invoice [ ~와=with:와 ] 관련하여=with-regard-to@formal-link-with(와_관련하여) | V 연락드립니다=message+give+HUMBLE>write .
      clauses: 2=in-M
      also: 지난주 보내 주신 청구서에 관련하여 연락드립니다.
    formal-links.3:
      say: M 기술적=technical 오류=malfunction:오류 ~로=owing-to [ 인해=owing-to+PART@formal-link-with(로_인해) ] | Mb [ 부득이=necessarily:부득이>must ] | O 예약=appointment ~을=OBJECT | V 연기하게=postpone:연기하다 되었습니다=become+PAST+POLITE .
      also: (M Mb O) V
      not: ~로 인해 > ~가 인해 / ~와 인해 @fixed-pair((으)로,인해) / ~으로 인해 @form-by-previous-sound(로)
    formal-links.4:
      say: M 새=new 규정=rule:규정 ~에=in-accordance-with+PART 따라=in-accordance-with@formal-link-with(에_따라) | S 모든=all 지원자=applicant ~는=TOPIC | O 동일한=same:동일하다 기준=criterion ~을=OBJECT | V 충족해야=meet-satisfy 한다=must .
      also: (M S O) V
      not: ~에 따라 > ~으로 따라 / ~과 따라 / ~의 따라 @fixed-expression(에_따라)
    formal-links.5:
      say: M 비용=cost-noun 면에서=in-terms-of@formal-link-with(면에서) | S 두=two 선택지=option [ ~의=of ] 차이=difference ~는=TOPIC | V 미미하다=negligible .
      also:
        - S M V
        - 두 선택지의 비용 차이는 미미하다.
    story.1:
      say: S 니나=nina ~의=of 보고서=report ~는=TOPIC | S2 야생=wild 초목=vegetation ~의=of 제거=removal ~가=SUBJECT | R2 도시=town ~의=of 벌=bee ~에게=to:에게 | V2 해롭다는=detrimental | L2 것=that-clause:것 ~을=OBJECT | V 보여_주었다=show+PAST .
      clauses: 2=O
    story.2:
      say: M 이=this 결과=result ~를=OBJECT 고려하여=in-view-of | S3 야생화=wildflower ~가=SUBJECT | V3 잘_자랄=flourish 수_있는=can | O2 풀밭=meadow ~을=OBJECT | V2 조성할=create:조성하다 | L2 것=NOMINALIZER ~을=OBJECT | V 권합니다=recommend .
      clauses: 2=O 3=in-O2
    story.3:
      say: M 재정적=financial 제약=constraint ~으로=owing-to 인해=owing-to+PART | S 시=town:시 ~는=TOPIC | R 벌=bee ~이=SUBJECT 가장=most 많은=many 정원=garden ~에=for:에 | O 상=prize ~을=OBJECT | V 주는=give>offer 데=NOMINALIZER 그쳤다=stop:그치다>only .
    story.4:
      say: T 정원=garden 마흔=forty 곳=CLASSIFIER ~에_대한=about 체계적인=methodical 점검=inspection 끝에=after:끝에 | S 심사_위원들=judge-contest+PLURAL ~은=TOPIC | O 결과=result>decision ~를=OBJECT | V 발표했다=announce+PAST .
    story.5:
      say: S 우승자=winner ~는=TOPIC | T2 사월=april ~부터=since | X2 그저=simply | O2 잔디=grass 깎기=cut:깎다 ~를=OBJECT | V2 잊고=forget:잊다 있던=DURATIVE | C 오마르=omar | V ~였다=be+PAST .
      clauses: 2=in-C
  questions:
    - 시는 왜 풀밭을 조성하지 않았어요? | 돈이 부족해서. | 땅이 부족해서. | 보고서를 믿지 않아서.
    - 오마르는 왜 우승했어요? | 잔디를 깎지 않아서. | 장미를 심어서. | 벌을 사 와서.

careful-claims:
  title: 신중한 주장
  patterns:
    tendencies-and-appearances:
      name: 경향과 인상 말하기
      shape:
        - S V+는 경향이 있어요
        - S V+는 편이에요
        - S V+는 것으로 보여요
      notes: tendency-with(-는_경향이_있다) tendency-with(-는_편이다) seeming-with(것으로_보이다)
    partial-denial:
      name: 일부만 부정하기
      shape: S 반드시/항상/다 V+는/(으)ㄴ 것은 아니에요
      notes: partial-denial-with(것은_아니다) verb-form-before(것,ATTRIBUTIVE)
      forms:
        - 튼튼하다 → 튼튼한 것은 아니에요
        - 확신하다 → 확신하는 것은 아니에요
  sentences:
    tendencies-and-appearances.1:
      say: S 앉아서=sit>sedentary 일하는=work>job 사람들=people ~은=TOPIC | M 허리=back-body:허리 통증=pain ~과=and:과 피로=fatigue ~에=from:에 | V 시달리는=suffer 경향이=tend@tendency-with(-는_경향이_있다) 있어요=tend+PART .
      also: M S V
      not: 시달리는 > 시달리기 / 시달려 / 시달리다 @verb-form-before(경향,ATTRIBUTIVE)
    tendencies-and-appearances.2:
      say: S 새=new 약=medicine ~은=TOPIC | M 심각한=serious 부작용=side-effect 없이=without | O 통증=pain ~을=OBJECT | V 완화하는=alleviate 것으로=NOMINALIZER+as 보여요=look-seem>seem@seeming-with(것으로_보이다) .
      also: (S M O) V
      not: 것으로 보여요 > 것에 보여요 / 것로 보여요 / 보여요 것으로 @fixed-expression(것으로_보이다)
    tendencies-and-appearances.3:
      say: S [ 저=i:저 ~는=TOPIC ] | M2 빨리=quickly | V2 결정해야=decide 할=must | L2 때=when-link | O 직감=intuition ~을=OBJECT | V 믿는=trust 편이에요=tend:편이다@tendency-with(-는_편이다) .
      also:
        - M2 V2 L2 S O V
        - 빨리 결정해야 할 때는 직감을 믿는 편이에요.
        - S O M2 V2 L2 V
      not: 믿는 > 믿기 / 믿어 / 믿다 @verb-form-before(편이다,ATTRIBUTIVE)
    tendencies-and-appearances.4:
      say: S 이=this 그림=painting ~은=TOPIC | P2 밭=field ~에서=from | V2 돌아오는=return | O 농민=peasant 가족=family ~을=OBJECT | V 묘사한=portray 것으로=NOMINALIZER+as 보여요=look-seem>seem@seeming-with(것으로_보이다) .
      clauses: 2=in-O
      also: P2 V2 O S V
    tendencies-and-appearances.5:
      say: S 학생들=student+PLURAL ~은=TOPIC | S2 수업=lesson ~이=SUBJECT | V2 길고=long+and 단조로울=monotonous | L2 때=when-link | C 딴생각하기=daydream+NOMINALIZER | M [ 더=more ] | V 쉬워요=easy>likely@tendency-with(-기_쉽다) .
      also: (S S2-V2-L2) (C M) V
    partial-denial.1:
      say: S 비싼=expensive 소재=material ~가=SUBJECT | M 싼=cheap 소재=material ~보다=than | X 반드시=necessarily | V [ 더=more ] 튼튼한=durable 것은=NOMINALIZER+TOPIC 아니에요=not:아니다+be@partial-denial-with(것은_아니다) .
      also: (S M X) V
      not: 것은 아니에요 > 것은 않아요 / 것은 못해요 / 것을 아니에요 @partial-denial-with(것은_아니다)
    partial-denial.2:
      say: S2 [ 제가=i:저+SUBJECT ] | V2 냉소적인=cynical 것은=NOMINALIZER+TOPIC 아니고=not:아니다+be+and@partial-denial-with(것은_아니다) , | X [ 그저=simply ] | S 믿을_만한=credible 증거=evidence ~가=SUBJECT | V 필요할=need 뿐이에요=only:뿐+be .
      also: S2 V2 , S X V
    partial-denial.3:
      say: S2 회사=company ~가=SUBJECT | M2 합법적으로=legally | V2 할=do 수_있는=can | S 일=matter:일>everything ~이=SUBJECT | M 모두=all:모두>everything | V 윤리적인=ethical 것은=NOMINALIZER+TOPIC 아니에요=not:아니다+be@partial-denial-with(것은_아니다) .
      clauses: 2=in-S
      also: M2 S2 V2 S M V
      not: 윤리적인 > 윤리적이다 / 윤리적이는 / 윤리적으로 @verb-form-before(것,ATTRIBUTIVE)
    partial-denial.4:
      say: S [ 우리=we ~는=TOPIC ] | S2 장점=advantage ~이=SUBJECT | M2 단점=drawback ~보다=than | V2 크다고=big+QUOTATIVE>outweigh | M 전적으로=entirely | V 확신하는=convinced 것은=NOMINALIZER+TOPIC 아니에요=not:아니다+be@partial-denial-with(것은_아니다) .
      clauses: 2=O
      also: (S (S2 M2)-V2 M) V
    partial-denial.5:
      say: S 가장=most 박식한=knowledgeable 전문가=expert ~가=SUBJECT | T 항상=always | C [ 가장=most ] 좋은=good 선생님=teacher | V ~인=be 것은=NOMINALIZER+TOPIC 아니에요=not:아니다+be@partial-denial-with(것은_아니다) .
      also: T S C V
      not: ~인 것은 아니에요 > ~인 것은 않아요 @partial-denial-with(것은_아니다) / ~이다 것은 아니에요 @verb-form-before(것,ATTRIBUTIVE) / ~인 아니에요 @word-needed(것은)
    story.1:
      say: S 레오=leo ~는=TOPIC | M 불안한=apprehensive 마음=mind>feel ~으로=with:로 | R 사라=sara ~에게=to:에게 | O 소설=novel 첫=first 장=chapter ~에_대한=about 솔직한=candid 의견=opinion ~을=OBJECT | V 부탁했어요=ask-request+PAST .
    story.2:
      say: S2 이=this 장=chapter ~이=SUBJECT | V2 나쁜=bad 건=NOMINALIZER+TOPIC 아닌데=not:아니다+but , | S 여주인공=heroine ~이=SUBJECT | M 몹시=terribly | V 빈정대는=sarcastic 경향이_있어=tend .
    story.3:
      say: T2 매일=every:매일+day | O2 생명=life:생명 ~도=also | V2 구하니까=save+because | S 그게=that:그것+SUBJECT | X 꼭=necessarily:꼭 | C 결점=flaw | V ~인=be 건=NOMINALIZER+TOPIC 아니야=not:아니다 .
    story.4:
      say: S 사라=sara ~는=TOPIC | V2 계속=continue 읽다가=read+and | E3 여주인공=heroine ~에게=to:에게 | S3 기타=guitar 치는=play-music:치다 건망증_심한=forgetful 남편=husband ~이=SUBJECT | V3 있다는=exist>have | L3 걸=that-clause:것+OBJECT | V 알게_됐어요=discover:알게_되다+PAST .
      clauses: 3=O
    story.5:
      say: X 다시_생각해_보니=on-reflection | C 인내심=patience ~이=SUBJECT 엄청나고=immense+and 아주=very 예리한=perceptive 여자=woman | V ~인=be 것_같아=seem .
  questions:
    - 사라는 처음에 무엇을 지적해요? | 여주인공의 빈정거림. | 느린 전개. | 긴 묘사.
    - 사라는 왜 생각을 바꿔요? | 자기 이야기인 것을 알아채서. | 레오가 그 장을 고쳐 써서. | 오마르가 책을 칭찬해서.

negotiating:
  title: 협상
  patterns:
    setting-terms:
      name: 합의의 조건 내걸기
      shape:
        - S V+는 조건으로 … V
        - S V+기만 한다면 … V
      notes: provided-with(-는_조건으로) provided-with(-기만_한다면)
    taking-precautions:
      name: 만일에 대비하기
      shape:
        - S V+(으)ㄹ 경우에 대비해 … V
        - V . 안 그러면 … V
      notes: in-case-with(-(으)ㄹ_경우에_대비해) in-case-with(-(으)ㄹ까_봐) otherwise-with(안_그러면)
  sentences:
    setting-terms.1:
      say: O2 배관=plumbing ~을=OBJECT | V2 수리해=repair 주시는=APPLICATIVE+HONORIFIC | L2 조건=on-condition-that@provided-with(-는_조건으로) ~으로=with:로 | O 계약서=contract:계약서 ~에=on:에 | V 서명하겠습니다=sign+VOLITIONAL+POLITE .
      also: O O2 V2 L2 V
      not: 주시는 조건 ~으로 > 주시고 조건 ~으로 / 주세요 조건 ~으로 @verb-form-before(조건,ATTRIBUTIVE) / 주시는 조건 ~로 @form-by-previous-sound(으로)
    setting-terms.2:
      say: R2 매니저=manager ~한테=to:한테 | T2 미리=beforehand | V2 말하기=tell ~만=only 한다면=do+if>provided-that@provided-with(-기만_한다면) | O 근무=shift [ ~를=OBJECT ] | V 바꿔=swap 줄게=APPLICATIVE+FUTURE .
      also: ((R2 T2)-V2 O) V
      not: 말하기 ~만 한다면 > 말하다 ~만 한다면 / 말하기 ~만 하다면 / 말하는 ~만 한다면 @provided-with(-기만_한다면)
    setting-terms.3:
      say: S 방문객=visitor ~은=TOPIC | O2 안전=safety 수칙=rule:수칙 ~을=OBJECT | V2 준수하는=comply | L2 조건=on-condition-that@provided-with(-는_조건으로) ~으로=with:로 | P 실험실=laboratory ~에=to:에 | V 들어갈=enter 수_있어요=can>may-allowed .
      also: (S O2-V2-L2 P) V
      not: 준수하는 > 준수하기 / 준수해 / 준수하다 @verb-form-before(조건,ATTRIBUTIVE)
    setting-terms.4:
      say: S [ 그녀=she ~는=TOPIC ] | C2 도서관=library ~으로=as:로 | V2 만든다는=make>become | L2 조건=on-condition-that@provided-with(-ㄴ다는_조건으로) ~으로=with:로 | O 집=house ~을=OBJECT | R 시=town:시 ~에=to:에 | V 유산으로_남겼어요=bequeath+PAST .
      also: (S C2-V2-L2 O R) V
    setting-terms.5:
      say: S2 노련한=experienced 엔지니어=engineer ~가=SUBJECT | V2 감독하기=oversee ~만=only 한다면=do+if>provided-that@provided-with(-기만_한다면) | S 은행=bank ~은=TOPIC | R 프로젝트=project ~에=to:에 | V 자금을_댈=finance-verb 거예요=FUTURE .
      also: (S2-V2 S R) V
    taking-precautions.1:
      say: S2 시공업자=contractor ~가=SUBJECT | V2 마음을_바꿀=change-mind | L2 경우에=case>in-case 대비해=in-case@in-case-with(-(으)ㄹ_경우에_대비해) | O 계약서=agreement 사본=copy [ ~을=OBJECT ] | V 보관하세요=keep:보관하다+IMPERATIVE .
      also:
        - O S2 V2 L2 V
        - O V , S2 V2 L2
      not: 마음을_바꿀 경우에 > 마음을_바꾸면 경우에 / 마음을_바꿔 경우에 @verb-form-before(경우,ATTRIBUTIVE) / 마음을_바꿀 경우가 @verb-takes-preposition(대비하다,에)
    taking-precautions.2:
      say: T 오늘=today | O 예약=booking [ ~을=OBJECT ] | V 확정해야=confirm 해=must . | L2 안=not>otherwise 그러면=then:그러면>otherwise@otherwise-with(안_그러면) | O2 계약금=deposit [ ~을=OBJECT ] | V2 날리게=forfeit:날리다 돼=become .
      clauses: 2=main
      also: O T V . L2 O2 V2
      not: 안 그러면 > 그러면 안 / 안 그래서 / 아니 그러니까 @fixed-expression(안_그러면)
    taking-precautions.3:
      say: S2 고객들=client+PLURAL ~이=SUBJECT | O2 색깔=color [ ~을=OBJECT ] | V2 비교하고=compare 싶어_할까=want:싶어_하다 | L2 봐=in-case:할까_봐@in-case-with(-(으)ㄹ까_봐) | O 샘플=sample [ ~을=OBJECT ] | M 몇=a-few 개=CLASSIFIER | V 가져왔어요=bring+PAST .
      also: S2 O2 V2 L2 M O V
      not: 싶어_할까 > 싶어_하니까 / 싶어_할 / 싶어_한까 @in-case-with(-(으)ㄹ까_봐)
    taking-precautions.4:
      say: P 이=this 시장=market ~에서=at [ ~는=TOPIC ] | V 흥정해야=haggle 해=must . | L2 안=not>otherwise 그러면=then:그러면>otherwise@otherwise-with(안_그러면) | O2 두_배=twice:두_배 [ ~를=OBJECT ] | V2 내게=pay 돼=become .
      clauses: 2=main
    taking-precautions.5:
      say: O 요구_사항=requirement ~을=OBJECT | M 분명하게=clearly | V 정리해=formulate 주세요=please:주세요+IMPERATIVE . | L2 그러지=otherwise+PART 않으면=otherwise:그러지_않으면@otherwise-with(그러지_않으면) | T2 시작=outset ~부터=from:부터 | S2 오해=misunderstanding ~가=SUBJECT | V2 생길=arise>exist 거예요=FUTURE .
      clauses: 2=main
      also: (O M) V . L2 (T2 S2) V2
    story.1:
      say: S 미아=mia ~는=TOPIC | O2 실바_선생님=mr-silva ~의=of 빈=empty 작업실=workshop ~을=OBJECT | V2 빌리고=rent-verb 싶었지만=want:싶다+but | S3 가격=price ~이=SUBJECT | V3 너무_비쌀까_봐=prohibitive+CONVERB | V 걱정했어요=worry+PAST>fear-verb .
    story.2:
      say: V2 흥정해야=haggle 할=must | L2 경우에_대비해=in-case | O 할_말=speech:할_말 ~을=OBJECT | M 공들여=elaborate | V 준비했어요=prepare+PAST .
    story.3:
      say: T2 일요일=sunday ~마다=every | M2 저=i:저 ~와=with:와 | O2 차=tea ~를=OBJECT | V2 마시는=drink | L2 조건으로=on-condition-that | M 공짜로=for-free | V 써도=use 돼요=may-allowed .
    story.4:
      say: O 케이크=cake ~는=TOPIC | S3 제가=i:저+SUBJECT | V3 가져오게=bring+CONVERB | V 해_주셔야=let 해요=must . | L2 안_그러면=otherwise | O2 제안=offer-noun ~을=OBJECT | V2 받아들일=accept 수_없어요=can+not .
      clauses: 2=main
    story.5:
      say: S 일요일=sunday ~의=of 티타임=tea:티타임 ~은=TOPIC | S2 미아=mia ~가=SUBJECT | T2 한_번도=never | V2 늦지=late 않는=not:않다 | C 유일한=only-adj 약속=appointment:약속 ~이=SUBJECT | V 됐어요=become+PAST .
      clauses: 2=in-C
  questions:
    - 실바 선생님은 대가로 무엇을 원해요? | 일요일의 말동무. | 정원 일 돕기. | 약간의 임대료.
    - 미아는 무엇을 꼭 하겠다고 해요? | 케이크 가져오기. | 벽 칠하기. | 계약서에 서명하기.

drama:
  title: 극적인 순간
  patterns:
    instant-succession:
      name: 곧바로 이어지는 일 말하기
      shape:
        - S V+기가 무섭게 … V
        - S V+자마자 … V
      notes: as-soon-as-with(-기가_무섭게) as-soon-as-with(-자마자)
    not-until-then:
      name: 뒤늦게 일어남을 강조하기
      shape:
        - V+고 나서야 비로소 … V
        - V+아야/어야 비로소 … V
      notes: only-after-with(-고_나서야) only-after-with(비로소)
      forms:
        - 나서 → 나서야
        - 끝에 → 끝에야
  sentences:
    instant-succession.1:
      say: S2 [ 우리=we ~가=SUBJECT ] | V2 올라타기=climb:올라타다 [ ~가=SUBJECT ] | L2 무섭게=no-sooner@as-soon-as-with(-기가_무섭게) | S 카누=canoe ~가=SUBJECT | V 가라앉기=sink-verb 시작했어요=begin+PAST .
      also:
        - S S2 V2 L2 V
        - 우리가 카누를 올라타기가 무섭게 가라앉기 시작했어요.
      not: 올라타기 ~가 무섭게 > 올라탔기 ~가 무섭게 / 올라타기 ~를 무섭게 / 올라타기 ~가 무서운 @fixed-expression(-기가_무섭게)
    instant-succession.2:
      say: S2 폭풍=storm ~이=SUBJECT | P2 도시=town ~에=to:에 | V2 닥치기=reach:닥치다 [ ~가=SUBJECT ] | L2 무섭게=no-sooner@as-soon-as-with(-기가_무섭게) | S 전등=light-lamp ~이=SUBJECT | V 깜빡이기=flicker 시작했어요=begin+PAST .
      also: ((S2 P2)-V2-L2 S) V
    instant-succession.3:
      say: O2 대문=gate [ ~을=OBJECT ] | V2 열자마자=open+as-soon-as>open+hardly@as-soon-as-with(-자마자) | S 사나운=ferocious 거위=goose ~가=SUBJECT | O [ 저=i:저 ~를=OBJECT ] | V 공격했어요=attack+PAST .
      also: (O2 V2 O S / S O2 V2 O) V
      not: 열자마자 > 열었자마자 @linking-verb-form(-자마자) / 열어자마자 / 여는자마자 @as-soon-as-with(-자마자)
    instant-succession.4:
      say: S2 [ 그들=they ~이=SUBJECT ] | O2 주식=share-stock ~을=OBJECT | V2 사기=buy [ ~가=SUBJECT ] | L2 무섭게=no-sooner@as-soon-as-with(-기가_무섭게) | S 가격=price ~이=SUBJECT | V 폭락했어요=plummet+PAST .
      also:
        - O2 S2 V2 L2 S V
        - 그들이 사기가 무섭게 주식 가격이 폭락했어요.
      not: 사기 > 샀기 / 사는 / 사다 @fixed-expression(-기가_무섭게)
    instant-succession.5:
      say: S2 톰=tom ~이=SUBJECT | O2 생선=fish ~을=OBJECT | P2 식탁=table:식탁 ~에=on:에 | V2 놓기=put [ ~가=SUBJECT ] | L2 무섭게=no-sooner>barely@as-soon-as-with(-기가_무섭게) | S 고양이=cat ~가=SUBJECT | V 달려들었어요=pounce+PAST .
      also: ((S2 O2 P2)-V2-L2 S) V
    not-until-then.1:
      say: O2 돈=money>pay [ ~을=OBJECT ] | V2 내고=pay | L2 나서야=after:나서+only@only-after-with(-고_나서야) | X [ 비로소=finally:비로소 ] | S3 [ 제가=i:저+SUBJECT ] | M3 얼마나=how:얼마나 | V3 순진했는지=naive+PAST+QUESTION | V 깨달았어요=realize+PAST .
      clauses: 3=O
      also: (O2 V2 L2 (X (S3 M3)-V3) / S3 M3 V3 O2 V2 L2 X) V
      not: 내고 나서야 > 냈고 나서야 / 낸 나서야 / 내고야 나서 @only-after-with(-고_나서야)
    not-until-then.2:
      say: S2 안개=fog ~가=SUBJECT | V2 걷히고=clear-disperse | L2 나서야=after:나서+only>until@only-after-with(-고_나서야) | X [ 비로소=finally:비로소 ] | S 성=castle [ ~의=of ] 윤곽=silhouette ~이=SUBJECT | V 보였어요=see:보이다+PAST .
      also: (S2 V2 L2 S X / S S2 V2 L2 X) V
      not: 걷히고 > 걷혔고 / 걷힌 / 걷힐 @only-after-with(-고_나서야)
    not-until-then.3:
      say: S 대표=director ~는=TOPIC | T 오랜=long:오랜 조사=investigation 끝에야=after:끝에+only@only-after-with(끝에야) | O 뇌물=bribe [ ~을=OBJECT ] 받은=receive>take 사실=fact ~을=OBJECT | V 인정했어요=admit+PAST .
      also: (S T O) V
    not-until-then.4:
      say: S 이=this 씨앗=seed ~은=TOPIC | S2 흙=soil ~이=SUBJECT | M2 충분히=enough | V2 따뜻해져야=warm+only+if@only-after-with(-어야) | X [ 비로소=finally:비로소>until ] | V 싹터요=sprout .
      also:
        - (S (S2 M2)-V2) X V
        - (S2 M2) V2 X S V
    not-until-then.5:
      say: P2 정상=summit ~에=at:에 | V2 도착해야=reach+only+if@only-after-with(해야) | X [ 비로소=finally:비로소 ] | O 전경=panorama ~을=OBJECT | M [ 다=all:다>whole ] | V 볼=see 수_있어=can .
      also: P2 V2 O X M V
      not: 도착해야 > 도착하야 / 도착할야 / 도착하기야 @only-after-with(-아야/어야)
    story.1:
      say: S 레오=leo ~는=TOPIC | P2 다리=bridge ~에=at:에 | V2 도착하자마자=reach+as-soon-as>reach+no-sooner | P 강물=river:강물 속=in:속 ~에서=at | O 작은=small 손=hand ~을=OBJECT | V 봤어요=see+PAST .
    story.2:
      say: M2 본능적으로=instinctively | P2 얼음처럼_차가운=icy 물=water ~에=into:에 | V2 뛰어들어=plunge+and | M 물살=current-water ~과=against:과 | Mb 격렬하게=fiercely | V 싸웠어요=fight+PAST .
    story.3:
      say: V2 헤엄쳐=swim:헤엄치다 돌아오고=return>back | L2 나서야=after:나서+only | S3 자기가=self:자기>he 구한=rescue:구하다 것=thing ~이=SUBJECT | C3 커다란=large 인형=doll | V3 ~이라는=be>that-clause | L3 걸=that-clause:것+OBJECT | V 알아차렸어요=notice+PAST .
      clauses: 3=O
    story.4:
      say: S2 사라=sara ~의=of 어린=small:어리다 딸=daughter ~이=SUBJECT | M2 울면서=cry+while>tear | V2 달려오기=run:달려오다+come | L2 전까지는=before+until | S 상황=situation ~이=SUBJECT | C 우스꽝스러워=ludicrous | V 보였어요=look-seem+PAST>seem .
    story.5:
      say: S2 얘=she:얘 ~가=SUBJECT | T2 하루=day:하루 종일=all:종일 | O2 그=that 인형=doll ~을=OBJECT | V2 찾고=search 있었으니까=PROGRESSIVE+so | T 이제=now:이제 | S 네가=you+SUBJECT | C 얘=her:얘 영웅=hero:영웅 | V ~이야=be .
  questions:
    - 레오는 강에서 무엇을 건져 냈어요? | 인형. | 아이. | 개.
    - 그 덕분에 누가 가장 기뻐했어요? | 사라의 딸. | 톰의 여동생. | 미아의 상사.

likeness:
  title: 비유
  patterns:
    imagined-likeness:
      name: 상상한 것에 빗대기
      shape:
        - S 마치 … V+는/(으)ㄴ 것처럼 V
        - S 마치 … V+다는 듯이 V
      notes: as-if-with(것처럼) as-if-with(듯이) fixed-pair(마치,처럼)
    drawing-a-parallel:
      name: 나란히 견주기
      shape: S V+듯이 S+도 V
      notes: just-as-with(-듯이) parallel-halves
      forms:
        - 필요하다 → 필요하듯이
        - 배웠다 → 배웠듯이
  sentences:
    imagined-likeness.1:
      say: S [ 그=he ~는=TOPIC ] | X2 [ 마치=as-if ] | S2 동료들=colleague+PLURAL ~이=SUBJECT | C2 [ 자기=his:자기 ] 부하=subordinate | V2 ~인=be | L2 것처럼=as-if:것처럼@as-if-with(것처럼) | V 말해요=talk:말하다 .
      also:
        - (S (X2 S2)-C2-V2-L2) V
        - 그는 마치 자기 동료들이 부하인 것처럼 말해요.
        - 그는 자기 동료들이 마치 부하인 것처럼 말해요.
        - X2 S S2 C2 V2 L2 V
      not: ~인 것처럼 > ~이다 것처럼 / ~이는 것처럼 / ~라면 것처럼 @verb-form-before(것처럼,ATTRIBUTIVE)
    imagined-likeness.2:
      say: S [ 그녀=she ~는=TOPIC ] | X2 [ 마치=as-if ] | T2 처음=beginning ~부터=from:부터 | O2 답=answer-noun ~을=OBJECT | V2 알았다는=know+PAST | L2 듯이=as-if:듯이@as-if-with(듯이) | M 의기양양하게=smugly | V 미소_지었어요=smile+PAST .
      also:
        - (S (X2 T2 O2)-V2-L2 M) V
        - X2 S T2 O2 V2 L2 M V
    imagined-likeness.3:
      say: M 왜=why | S2 내가=i+SUBJECT | O2 무신경한=insensitive 말=word:말>something [ ~이라도=even:이라도 ] | V2 한=do>say | L2 것처럼=as-if:것처럼@as-if-with(것처럼) | O [ 날=i+OBJECT ] | V 쳐다봐=look:쳐다보다 ?
      also: (M S2-O2-V2-L2 O) V
      not: 한 것처럼 > 했는 것처럼 / 했어 것처럼 / 하기 것처럼 @verb-form-before(것처럼,ATTRIBUTIVE)
    imagined-likeness.4:
      say: S 낡은=old:낡다 세탁기=washing-machine ~는=TOPIC | X2 [ 마치=as-if ] | S2 기차=train ~가=SUBJECT | O2 부엌=kitchen ~을=OBJECT | V2 지나가는=pass | L2 것처럼=as-if:것처럼@as-if-with(것처럼) | V 덜컹거려요=rumble .
      also: (S (X2 S2 O2)-V2-L2) V
    imagined-likeness.5:
      say: S [ 우리=we ~는=TOPIC ] | X2 [ 마치=as-if ] | S2 지구=world:지구>planet [ ~의=of ] 자원=resource ~이=SUBJECT | V2 무한한=limitless | L2 것처럼=as-if:것처럼@as-if-with(것처럼) | O 물=water ~을=OBJECT | V 써요=use .
      also:
        - (S (X2 S2)-V2-L2 O) V
        - X2 S S2 V2 L2 O V
      not: 무한한 > 무한하는 @form-of-word(무한하다,무한한) / 무한하다면 / 무한하게 @verb-form-before(것처럼,ATTRIBUTIVE)
    drawing-a-parallel.1:
      say: E2 달리기_선수=runner ~에게=to:에게 | S2 지구력=stamina ~이=SUBJECT | V2 필요하듯이=need+just-as@just-as-with(-듯이) | E 작가=writer ~에게=to:에게 [ ~는=CONTRAST ] | S 인내심=patience ~이=SUBJECT | V 필요해요=need .
      also:
        - E E2 S2 V2 S V
        - 달리기 선수에게는 지구력이 필요하듯이 작가에게 인내심이 필요해요.
        - S2 E2 V2 S E V
      not: 필요하듯이 > 필요해듯이 / 필요하처럼 / 필요하다듯 @just-as-with(-듯이)
    drawing-a-parallel.2:
      say: S2 노래=song ~가=SUBJECT | O2 추억=memory-recollection ~을=OBJECT | V2 불러일으키듯이=evoke+just-as@just-as-with(-듯이) | S 익숙한=familiar 냄새=smell-noun ~도=also | V 그럴=thus:그러다@stand-in-word(그러다) 수_있어요=can .
      also: S S2 O2 V2 V
    drawing-a-parallel.3:
      say: S2 기생충=parasite ~이=SUBJECT | O2 나무=tree ~를=OBJECT | V2 약하게_하듯이=weaken+just-as@just-as-with(-듯이) | S 속임수=deceit ~는=TOPIC | O 우정=friendship ~을=OBJECT | V 약하게_해요=weaken .
      also: S S2 O2 V2 O V
      not: 약하게_하듯이 > 약하게_해듯이 / 약하게_하처럼 / 약하게_하같이 @just-as-with(-듯이)
    drawing-a-parallel.4:
      say: S2 제가=i:저+SUBJECT | R2 전임자=predecessor ~에게=from:에게 | V2 배웠듯이=learn+PAST+just-as@just-as-with(-듯이) | S 그쪽=you:그쪽 ~도=also | R 저=i:저 ~에게=from:에게 | V 배울=learn 거예요=FUTURE .
      also: S S2 R2 V2 R V
      not: 배웠듯이 > 배웠어듯이 / 배웠처럼 / 배운처럼 @just-as-with(-듯이)
    drawing-a-parallel.5:
      say: S2 식물=plant ~이=SUBJECT | R2 빛=light ~에=on:에 | V2 의지하듯이=rely+just-as@just-as-with(-듯이) | S 아이들=child+PLURAL ~은=TOPIC | R3 부모=parent ~에게=on:에게 | V3 기대어=rely:기대다+CONVERB | O 안정감=reassurance ~을=OBJECT | V 얻어요=get:얻다>rely .
      also:
        - S S2 R2 V2 R3 V3 O V
        - S2 R2 V2 S R3 O V ~V3
        - S2 R2 V2 S O R3 V3 V
        - S2 R2 V2 R3 V3 S O V
    story.1:
      say: S 톰=tom ~의=of 새=new 견습생=apprentice ~은=TOPIC | X2 마치=as-if | S2 세상=world ~이=SUBJECT | V2 끝난=end-verb | L2 것처럼=as-if:것처럼 | O 타_버린=burn-intransitive>burn 소스=sauce ~를=OBJECT | V 바라봤어요=stare:바라보다+PAST .
    story.2:
      say: S2 아이=child ~가=SUBJECT | M2 넘어지면서=fall:넘어지다+while | O2 걸음마=walk:걸음마 ~를=OBJECT | V2 배우듯이=learn+just-as | S 요리사=cook-noun ~도=also | M 실수=mistake ~를=OBJECT 통해=through | V 배우는=learn 거야=EMPHASIS .
    story.3:
      say: S 톰=tom>he ~은=TOPIC | O 새까만=black:새까맣다+completely 프라이팬=frying-pan ~을=OBJECT | X2 마치=as-if | C2 귀한=precious:귀하다 보석=gem | V2 ~인=be | L2 것처럼=as-if:것처럼 | V 꺼내=take-out 들었어요=hold+PAST .
    story.4:
      say: T2 요리사=cook-noun ~가=SUBJECT 된=become 첫날=first+day | O2 이걸=this:이것+OBJECT | V2 태웠는데=burn+PAST+and , | S 소방관=firefighter ~이=SUBJECT | M 두_번=twice ~이나=EMPHASIS | V 와야=come 했어=must+PAST .
    story.5:
      say: S2 견습생=apprentice>she ~은=TOPIC | V3 웃으며=laugh+and | V2 다시=again 시작했고=begin+PAST+and , | T 이제=now:이제 | P 가스레인지=stove 위=over ~에=in ~는=TOPIC | S 까만=black:까맣다 프라이팬=frying-pan 두=two 개=CLASSIFIER ~가=SUBJECT | V 걸려=hang 있어요=DURATIVE .
      clauses: 3=under-2
  questions:
    - 견습생은 왜 속상했어요? | 소스를 태워서. | 접시를 깨뜨려서. | 톰이 소리를 질러서.
    - 오래된 프라이팬은 누가 망가뜨렸어요? | 톰. | 오마르. | 니나.

degrees:
  title: 정도의 차이
  patterns:
    even-less-likely:
      name: 말할 것도 없는 일 배제하기
      shape:
        - O+은커녕/는커녕 O+도 못 V
        - S+은/는 고사하고 S+도 … V
      notes: let-alone-with(은커녕/는커녕) let-alone-with(고사하고) fixed-pair(커녕,도)
      forms:
        - 집 → 집은커녕
        - 사과 → 사과는커녕
    correcting-an-impression:
      name: 잘못된 인상 바로잡기
      shape:
        - S V+기는커녕 오히려 … V
        - S V+다기보다 … V
      notes: far-from-with(-기는커녕) not-so-much-with(-다기보다)
      forms:
        - 절약하다 → 절약하기는커녕
        - 운이다 → 운이라기보다
  sentences:
    even-less-likely.1:
      say: S 오마르=omar ~는=TOPIC | O 근사한=elaborate:근사하다 저녁_식사=dinner ~는커녕=let-alone@let-alone-with(는커녕) | Ob 달걀=egg ~도=even:도 | M 겨우=barely | V 삶아요=boil .
      also: O S Ob M V
      not: ~는커녕 > ~은커녕 @form-by-previous-sound(는커녕) / ~를커녕 / ~가커녕 @let-alone-with(는커녕)
    even-less-likely.2:
      say: A [ 저=i:저 ~는=TOPIC ] | O2 시나리오=screenplay 전체=whole ~는커녕=let-alone@let-alone-with(는커녕) | O2b 줄거리=synopsis [ ~를=OBJECT ] | V2 읽을=read | S 시간=time ~도=even:도 | V 없어요=not:없다+have .
      clauses: 2=in-S
      also:
        - 저는 전체 시나리오는커녕 줄거리를 읽을 시간도 없어요.
        - 저는 시나리오 전체는커녕 줄거리도 읽을 시간 없어요.
        - 시나리오 전체는커녕 저는 줄거리를 읽을 시간도 없어요.
      not: 없어요 > 있어요 @negative-concord(커녕) / 않아요 / 아니에요 @absence-with(없다)
    even-less-likely.3:
      say: A [ 우리=we ~는=TOPIC ] | O2 물가=waterfront [ ~의=of ] 집=house ~은커녕=let-alone@let-alone-with(은커녕) | O2b 교외=suburban 아파트=apartment ~도=even:도 | V2 살=buy>afford | S 형편=afford ~이=SUBJECT | V 안=not 돼=afford+PART .
      clauses: 2=in-S
      also:
        - 우리는 물가 집은커녕 교외의 아파트도 살 형편이 안 돼.
        - 우리는 물가의 집은커녕 교외 아파트 살 형편도 안 돼.
        - 우리 물가의 집은커녕 교외 아파트도 살 형편이 안 돼.
        - O2 A O2b V2 S V
      not: ~은커녕 > ~는커녕 @form-by-previous-sound(은커녕) / ~을커녕 / ~도커녕 @let-alone-with(은커녕)
    even-less-likely.4:
      say: A 아마추어=amateur ~는=TOPIC 고사하고=let-alone:고사하고@let-alone-with(고사하고) | S 전문가=professional-noun ~조차=even | M 그렇게=such:그렇게 정밀하게=precisely:정밀하게>precision | V 작업할=work:작업하다 수=can 없어요=not:없다 .
      also: M A S V
    even-less-likely.5:
      say: S [ 그=he ~는=TOPIC ] | M 용서할_수_없는=inexcusable 행동=behavior ~에_대해=about | V2@converb-before-main 사과하기=apologize ~는커녕=let-alone@let-alone-with(는커녕) | O 뉘우치는_기색=remorse:뉘우치는_기색 ~조차=even | V 보이지=show:보이다 않았어요=not:않다+PAST>never .
      also:
        - (M S V2 / M V2 S) O V
        - S V2 M O V
    correcting-an-impression.1:
      say: S 마을_사람들=villager+PLURAL ~은=TOPIC | V2@converb-before-main 적대적이기=hostile+be ~는커녕=far-from@far-from-with(-기는커녕) | X [ 오히려=but-rather:오히려 ] | O 우리=we ~를=OBJECT | P 식사=meal ~에=to:에 | V 초대했어요=invite+PAST .
      also: (S V2) (X O P) V
      not: 적대적이기 > 적대적인 / 적대적이다 / 적대적이고 @far-from-with(-기는커녕)
    correcting-an-impression.2:
      say: S 이=this 반지=ring [ ~의=of ] 가치=value ~는=TOPIC | C2 금전적=financial:금전적 | V2 ~이라기보다=be+than@not-so-much-with(-이라기보다) | C 정서적인=sentimental:정서적 것=thing | V ~이에요=be .
      also: C2 V2 S C V
      not: ~이라기보다 > ~이다보다 / ~인보다 / ~이라고보다 @not-so-much-with(-이라기보다)
    correcting-an-impression.3:
      say: S 이런=this:이런 관료적=bureaucratic 절차=procedure ~는=TOPIC | O2 시간=time ~을=OBJECT | V2@converb-before-main 절약하기=save-economize ~는커녕=far-from@far-from-with(-기는커녕) | O [ 우리=our ] 일=work-noun ~을=OBJECT | M 엄청나게=enormously | V 복잡하게_만들어요=complicate .
      also: (S O2-V2) (O M) V
      not: 절약하기 > 절약하는 / 절약해 / 절약하다 @far-from-with(-기는커녕)
    correcting-an-impression.4:
      say: S 그녀의=her 성공=success ~은=TOPIC | C2 운=luck | V2 ~이라기보다=be+than>as@not-so-much-with(-이라기보다) | C 성실한=conscientious 노력=work-noun:노력 [ ~의=of ] 결과=result | V ~예요=be>come .
      also:
        - 성공은 운이라기보다 그녀의 성실한 노력의 결과예요.
        - C2 V2 S C V
    correcting-an-impression.5:
      say: S 선생님=teacher>your [ ~의=of ] 책=book ~은=TOPIC | V2@converb-before-main 피상적이기=superficial+be ~는커녕=far-from@far-from-with(-기는커녕) | M 불의=injustice ~에_대해=about | O 심오한=profound 질문=question ~을=OBJECT | V 던져요=throw>raise-question .
      also: (S V2) (M O) V
    story.1:
      say: T 첫=first 공개=public 강연=lecture ~을=OBJECT 앞두고=before:앞두고 | S 니나=nina ~는=TOPIC | V2 잠을_자기=sleep ~는커녕=let-alone | V 긴장을_풀=relax 수도=can+even 없었어요=not:없다+PAST .
    story.2:
      say: S2 말하는=speak 게=NOMINALIZER | V2 두렵다기보다=afraid+than | S 그=that 별난=eccentric 교수님=professor:교수님 ~의=of 질문=question ~이=SUBJECT | V 두려워=afraid .
    story.3:
      say: X@comment-first 난감하게도=dismay:난감하다 | S 교수=professor ~는=TOPIC | T2 강연=lecture 내내=throughout | V2 얼굴을_찌푸리더니=frown+and+then | O 손=hand ~을=OBJECT | V 들었어요=raise:들다+PAST .
    story.4:
      say: S 교수=professor>he ~는=TOPIC | O2 연구=research ~를=OBJECT | V2 비판하기=criticize ~는커녕=far-from | V3 통찰력_있다며=insightful+say+and | O 협업=collaboration>collaborate ~을=OBJECT | V 제안했어요=offer+PAST .
    story.5:
      say: S 얼굴을_찌푸린=frown 것=NOMINALIZER ~은=TOPIC | X 단지=only:단지 | O2 안경=glasses ~을=OBJECT | P2 기차=train ~에=on:에 | V2 두고_내렸기=leave-behind+PAST | L2 때문=because | V ~이었어요=be+PAST>because .
      clauses: 2=C
  questions:
    - 교수는 무엇을 제안했어요? | 니나와 함께 일하는 것. | 강연 내용을 출판하는 것. | 틀린 곳을 고쳐 주는 것.
    - 교수는 왜 얼굴을 찌푸리고 있었어요? | 안경이 없어서. | 잘 들리지 않아서. | 머리가 아파서.
