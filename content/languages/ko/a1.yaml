first-sentences:
  title: 첫 문장
  patterns:
    who-does-what:
      name: 누가 무엇을 하는지 말하기
      shape: S+은/는 O+을/를 V
      notes: verb-last topic-marker(은/는) object-marker(을/를) polite-ending(-요)
      forms:
        - 미아 → 미아는, 톰 → 톰은
        - 차 → 차를, 빵 → 빵을
        - 사다 → 사요, 먹다 → 먹어요, 하다 → 해요
    who-someone-is:
      name: 누구인지 말하기
      shape: S+은/는 C+이에요/예요
      notes: be-for-identity(이에요/예요) complement-before-verb form-matches-listener
      forms:
        - 의사 → 의사예요, 의사야
        - 학생 → 학생이에요, 학생이야
  sentences:
    who-does-what.1:
      say: S 미아=mia ~는=TOPIC@topic-marker(는) | O 차=tea [ ~를=OBJECT@object-marker(를) ] | V 마셔요=drink@polite-ending(-요) .
      also: O S V
      not: 차 ~를 > 차 ~을 @form-by-previous-sound(를) / 차 ~에 @object-marker(를) / ~를 차 @word-after-noun(를)
    who-does-what.2:
      say: S [ 저=i:저@humble-form(저) ~는=TOPIC ] | O 영어=english [ ~를=OBJECT@object-marker(를) ] | V 해요=do>speak .
      also:
        - O S V
        - 저 영어를 해요.
      not: ~를 > ~을 @form-by-previous-sound(를) / ~가 / ~에 @object-marker(를)
    who-does-what.3:
      say: A [ 우리=we ] | S 택시=taxi [ ~가=SUBJECT@liked-thing-is-subject(필요하다) ] | V 필요해=need+FAMILIAR@form-matches-listener .
    who-does-what.4:
      say: S 오마르=omar ~는=TOPIC | O 빵=bread [ ~을=OBJECT@object-marker(을) ] | V 사요=buy .
      also: O S V
      not: ~을 > ~를 @form-by-previous-sound(을) / ~이 / ~에 @object-marker(을)
    who-does-what.5:
      say: S 아이들=child+PLURAL@plural-with(-들) ~은=TOPIC | O 사과=apple [ ~를=OBJECT@object-marker(를) ] | V 먹어요=eat .
      also: O S V
      not: ~은 사과 ~를 > ~는 사과 ~를 @form-by-previous-sound(은) / ~은 사과 ~을 @form-by-previous-sound(를) / ~은 사과 ~에 @object-marker(를)
    who-someone-is.1:
      say: S 사라=sara ~는=TOPIC | C 의사=doctor | V ~예요=be@be-for-identity(예요) .
      not: ~예요 > ~에요 @form-by-previous-sound(예요) / 있어요 @word-for-this-sense(이다,있다) / ~를 ~예요 @word-not-needed(를)
    who-someone-is.2:
      say: S [ 저=i:저 ~는=TOPIC ] | C 학생=student | V ~이에요=be@form-by-previous-sound(이에요) .
      also: 저 학생이에요.
      not: ~이에요 > ~예요 @form-by-previous-sound(이에요) / ~을 ~이에요 @word-not-needed(을) / ~어요 @be-for-identity(이에요)
    who-someone-is.3:
      say: S [ 그_사람=he:그_사람 ~은=TOPIC ] | C 선생님=teacher | V ~이에요=be@be-for-identity(이에요) .
      also: 그 사람 선생님이에요.
      not: ~은 선생님 ~이에요 > ~는 선생님 ~이에요 @form-by-previous-sound(은) / ~은 선생님 ~예요 @form-by-previous-sound(이에요) / ~은 ~이에요 선생님 @complement-before-verb
    who-someone-is.4:
      say: S 우리=we [ ~는=TOPIC ] | C 이웃=neighbor | V ~이야=be+FAMILIAR@form-matches-listener .
      also: C V ~S
      not: ~이야 > ~야 @form-by-previous-sound(이야) / ~입니다 @form-matches-listener / ~을 ~이야 @word-not-needed(을)
    who-someone-is.5:
      say: S 너=you [ ~는=TOPIC ] | C 화가=artist | V ~야=be+FAMILIAR@form-by-previous-sound(야) !
      also: C V ~S
    story.1:
      say: S 톰=tom ~과=and:과 미아=mia ~는=TOPIC | C 이웃=neighbor | V ~이에요=be .
    story.2:
      say: S 톰=tom ~이=SUBJECT@subject-marker(이) | O 생선=fish ~을=OBJECT | V 요리해요=cook .
    story.3:
      say: S 미아=mia ~가=SUBJECT@subject-marker(가) | O 창문=window ~을=OBJECT | V 열어요=open .
    story.4:
      say: S 고양이=cat ~가=SUBJECT | O 생선=fish ~을=OBJECT | V 훔쳐_가요=steal !
    story.5:
      say: S 톰=tom ~과=and:과 미아=mia ~는=TOPIC | V 웃어요=laugh .
    story.6:
      say: S 둘=two>they ~은=TOPIC | O 빵=bread ~을=OBJECT | V 먹어요=eat .
    story.7:
      say: T 이제=now:이제 | S 둘=two>they ~은=TOPIC | C 친구=friend | V ~예요=be .
  questions:
    - 누가 창문을 열어요? | 미아. | 톰. | 고양이.
    - 톰과 미아는 무엇을 먹어요? | 빵. | 생선. | 사과.

daily-life:
  title: 일상생활
  patterns:
    saying-when:
      name: 언제인지 말하기
      shape:
        - S T+에 O V
        - T+에 S O V
      notes: time-marker(에) time-before-verb
      forms:
        - 아침 → 아침에
        - 아홉 시 → 아홉 시에
        - 오늘 → 오늘
    saying-where:
      name: 어디인지 말하기
      shape:
        - S P+에서 V
        - S P+에 있어요
      notes: action-place-marker(에서) place-marker(에) position-noun(위)
      forms:
        - 병원 → 병원에서 일해요
        - 집 → 집에 있어요
        - 탁자 → 탁자 위에
  sentences:
    saying-when.1:
      say: S 니나=nina ~는=TOPIC | T 아침=morning ~에=in@time-marker(에) | V 달려요=run .
      also: T S V
      not: 아침 ~에 > 아침 ~에서 / 아침 ~에게 @time-marker(에) / ~에 아침 @word-after-noun(에)
    saying-when.2:
      say: S [ 저=i:저 ~는=TOPIC ] | T 오늘=today@time-before-verb | V 일해요=work .
      also:
        - T S V
        - 저 오늘 일해요.
        - 오늘은 일해요.
        - 저는 오늘은 일해요.
        - 저 오늘은 일해요.
        - 오늘 저 일해요.
      not: ~는 오늘 > ~는 오늘 ~에 @word-not-needed(에) / ~는 오늘 ~에서 @word-not-needed(에서) / ~은 오늘 @form-by-previous-sound(는)
    saying-when.3:
      say: S 은행=bank ~은=TOPIC | T 아홉=nine 시=oclock ~에=at:에@time-marker(에) | O [ 문=door>open ~을=OBJECT ] | V 열어요=open .
      also:
        - (T S O / S O T) V
        - 은행은 아홉 시에 문 열어요.
        - 은행 문은 아홉 시에 열어요.
        - 은행 아홉 시에 문을 열어요.
        - 은행 아홉 시에 문 열어요.
        - 아홉 시에 은행 문을 열어요.
        - 아홉 시에 은행은 문 열어요.
      not: 아홉 시 ~에 > 아홉 시 ~에서 / 아홉 시 ~를 @time-marker(에) / 시 아홉 ~에 @word-before-word(아홉,시)
    saying-when.4:
      say: S [ 우리=we ~는=TOPIC ] | T 일요일=sunday ~마다=every@word-after-noun(마다) | O 축구=soccer [ ~를=OBJECT ] | V 해=do+FAMILIAR>play .
      also:
        - (S T O) V
        - 우리 일요일마다 축구를 해.
        - 일요일마다 우리 축구를 해.
    saying-when.5:
      say: S [ 그_사람=he:그_사람 ~은=TOPIC ] | T 밤=night ~에=at:에@time-marker(에) | V 글을_써요=write:글을_쓰다 .
      also:
        - T S V
        - 그 사람 밤에 글을 써요.
      not: 밤 ~에 > 밤 ~에서 / 밤 ~을 @time-marker(에) / ~에 밤 @word-after-noun(에)
    saying-where.1:
      say: S 사라=sara ~는=TOPIC | P 병원=hospital ~에서=at@action-place-marker(에서) | V 일해요=work .
      also: P S V
      not: ~에서 > ~에 / ~을 / ~에게 @action-place-marker(에서)
    saying-where.2:
      say: S [ 저=i:저 ~는=TOPIC ] | P 강=river 근처=near@position-noun(근처) ~에=in | V 살아요=live .
      also:
        - P S V
        - 저 강 근처에 살아요.
    saying-where.3:
      say: S 열쇠=key [ ~는=TOPIC ] | P 탁자=table [ 위=on@position-noun(위) ] ~에=in@place-marker(에) | V 있어요=be:있다 .
      also: P S V
      not: 탁자 위 ~에 > 탁자 위 ~에서 / 탁자 위 ~를 @place-marker(에) / 위 탁자 ~에 @word-after-noun(위)
    saying-where.4:
      say: S 고양이=cat ~는=TOPIC | P 침대=bed 밑=under ~에서=at@action-place-marker(에서) | V 자요=sleep .
      also: P S V
      not: 침대 밑 ~에서 > 밑 침대 ~에서 / 침대 ~에서 밑 @position-noun(밑) / 침대 밑 ~을 @action-place-marker(에서)
    saying-where.5:
      say: S [ 우리=we ~는=TOPIC ] | P 집=home ~에=at:에@place-marker(에) | V 있어=be:있다+FAMILIAR .
      also:
        - P S V
        - 우리 집에 있어.
      not: ~에 있어 > ~을 있어 @place-marker(에) / ~에 ~야 @be-for-state(있다) / ~에 있습니다 @form-matches-listener
    story.1:
      say: S 오마르=omar ~는=TOPIC | P 학교=school ~에서=at | V 일해요=work .
    story.2:
      say: T 오늘=today ~은=TOPIC | M 늦게=late-adv | V 일어나요=wake-up .
      notes: left-unsaid
    story.3:
      say: P 버스=bus ~에서=at | O 아침밥=breakfast ~을=OBJECT | V 먹어요=eat .
    story.4:
      say: T 여덟=eight 시=oclock ~에=at:에 | S 오마르=omar>he ~는=TOPIC | P 교실=classroom ~에=in | V 있어요=be:있다 .
    story.5:
      say: L 그런데=but:그런데 | P 거기=there ~에=in | S 아이들=child+PLURAL ~이=SUBJECT | V 없어요=not:없다+be:있다@absence-with(없다) .
    story.6:
      say: T 아홉=nine 시=oclock ~에=at:에 | S 사라=sara ~가=SUBJECT | V 전화해요=call .
    story.7:
      say: X 오마르=omar , | S 오늘=today | C 공휴일=holiday | V ~이야=be+FAMILIAR !
  questions:
    - 오마르는 어디에서 아침밥을 먹어요? | 버스에서. | 집에서. | 학교에서.
    - 사라는 언제 전화해요? | 아홉 시에. | 여덟 시에. | 밤에.

yes-and-no:
  title: 네와 아니요
  patterns:
    saying-no:
      name: 아니라고 말하기
      shape:
        - S O 안 V
        - S C+이/가 아니에요
        - S P+에 없어요
      notes: negation-with(안) negative-verb(아니다) absence-with(없다)
      forms:
        - 먹어요 → 안 먹어요
        - 이에요 → 아니에요
        - 있어요 → 없어요
        - 알아요 → 몰라요
    yes-no-questions:
      name: 그런지 아닌지 묻기
      shape:
        - S O V ?
        - O V+(으)세요 ?
      notes: question-by-intonation left-unsaid honorific-form(-세요)
      forms:
        - 있어요. → 있어요?
        - 해요 → 하세요?
  sentences:
    saying-no.1:
      say: S [ 저=i:저 ~는=TOPIC ] | O 고기=meat [ ~를=OBJECT ] | X 안=not@negation-with(안) | V 먹어요=eat .
      also:
        - O S X V
        - 저 고기는 안 먹어요.
        - 저 고기를 안 먹어요.
        - 고기는 안 먹어요.
      not: 안 먹어요 > 먹어요 안 @negation-before-verb / 아니 먹어요 / 않 먹어요 @negation-with(안)
    saying-no.2:
      say: S 미아=mia ~는=TOPIC | O 커피=coffee [ ~를=OBJECT ] | X 안=not@negation-with(안) | V 마셔요=drink .
      also: O S X V
      not: 커피 ~를 안 마셔요 > 커피 ~를 마셔요 안 @negation-before-verb / 커피 ~를 아니요 마셔요 / 커피 ~를 마셔요 없어요 @negation-with(안)
    saying-no.3:
      say: X 죄송하지만=sorry:죄송하다+but | S 이해=understand:이해 [ ~가=SUBJECT ] | Xb 안=not@negation-with(안) | V 돼요=become>understand .
      notes: left-unsaid fixed-expression(이해가_안_돼요)
    saying-no.4:
      say: S [ 저희=we:저희@humble-form(저희) ~는=TOPIC ] | C 관광객=tourist [ ~이=SUBJECT ] | V 아니에요=not:아니다+be@negative-verb(아니다) .
      also: 저희 관광객이 아니에요.
      not: ~이 아니에요 > 안 ~이에요 @negative-verb(아니다) / ~을 아니에요 @fixed-pair(이/가,아니다) / ~가 아니에요 @form-by-previous-sound(이)
    saying-no.5:
      say: S 휴대폰=phone:휴대폰 [ ~은=TOPIC ] | P 가방=bag ~에=in | V 없어요=not:없다+be:있다@absence-with(없다) .
      also:
        - P S V
        - 휴대폰은 가방 안에 없어요.
        - 가방 안에 휴대폰은 없어요.
      not: 없어요 > 안 있어요 / 아니에요 / 있어요 안 @absence-with(없다)
    yes-no-questions.1:
      say: O 영어=english [ ~를=OBJECT ] | V 하세요=do+HONORIFIC>speak@honorific-form(-세요) ?
      notes: question-by-intonation left-unsaid
      not: ~를 하세요 > ~를 해 @form-matches-listener / ~을 하세요 @form-by-previous-sound(를) / ~가 하세요 @object-marker(를)
    yes-no-questions.2:
      say: A [ 너=you ] | S 도움=help-noun [ ~이=SUBJECT ] | V 필요해=need+FAMILIAR@question-by-intonation ?
      not: ~이 필요해 > ~을 필요해 @liked-thing-is-subject(필요하다) / ~가 필요해 @form-by-previous-sound(이) / ~이 필요하세요 @form-matches-listener
    yes-no-questions.3:
      say: S 기차=train [ ~가=SUBJECT ] | P 여기=here [ ~에=in ] | V 서요=stop:서다@question-by-intonation ?
      also: P S V
    yes-no-questions.4:
      say: S 레오=leo [ ~는=TOPIC ] | P 호텔=hotel ~에=at:에 | V 있어요=be:있다@question-by-intonation ?
      also: P S V
      not: ~에 있어요 > ~에 있어요까 @question-by-intonation / ~을 있어요 @place-marker(에) / ~에 ~예요 @be-for-state(있다)
    yes-no-questions.5:
      say: S [ 그_사람들=they:그_사람들 ~은=TOPIC ] | O 주소=address [ ~를=OBJECT ] | V 알아요=know@question-by-intonation ?
      also: O S V
    story.1:
      say: S2 고양이=cat ~가=SUBJECT | O2 밥=rice>eat ~을=OBJECT | V2 안=not 먹어서=eat+so | S 실바_선생님=mr-silva ~이=SUBJECT | R 사라=sara ~에게=to:에게 | V 전화해요=call .
    story.2:
      say: E 고양이=cat ~한테=to:한테 | S 약=medicine ~이=SUBJECT | V 필요해요=need ?
    story.3:
      say: X 죄송해요=sorry:죄송하다 , | V 잘=well 모르겠어요=not:모르다+know@negative-verb(모르다) .
    story.4:
      say: T 저녁=evening ~에=in | S 사라=sara ~는=TOPIC | P 정원=garden ~에서=at | O 톰=tom ~과=and:과 고양이=cat ~를=OBJECT | V 봐요=see .
    story.5:
      say: X 톰=tom , | S 네가=you+SUBJECT | R 고양이=cat ~한테=to:한테 | V 밥을_줘=feed ?
    story.6:
      say: X 응=yes:응 , | S 미아=mia ~도=also | R 고양이=cat ~한테=to:한테 | V 밥을_줘=feed .
    story.7:
      say: X 실바_선생님=mr-silva , | A 고양이=cat ~는=TOPIC | S 의사=doctor ~가=SUBJECT | V 필요_없어요=need:필요_없다+not !
  questions:
    - 사라는 어디에서 고양이를 봐요? | 정원에서. | 침대 밑에서. | 강 근처에서.
    - 누가 고양이에게 밥을 줘요? | 톰과 미아. | 사라와 오마르. | 레오와 니나.

family:
  title: 가족
  patterns:
    having-something:
      name: 가진 것 말하기
      shape:
        - A+은/는 S+이/가 있어요
        - A+은/는 S+이/가 없어요
      notes: have-as-existence(있다) subject-marker(이/가) absence-with(없다)
      forms:
        - 개 → 개가
        - 딸 → 딸이
    whose-it-is:
      name: 누구의 것인지 말하기
      shape:
        - S …(의) C+이에요/예요
      notes: owner-before-thing possession-with(의)
      forms:
        - 사라 → 사라의 남편, 사라 남편
        - 저의 → 제
        - 나의 → 내
        - 너의 → 네
  sentences:
    having-something.1:
      say: A 톰=tom ~은=TOPIC | S 개=dog [ ~가=SUBJECT ] | V 있어요=exist>have@have-as-existence(있다) .
      not: ~가 있어요 > ~를 있어요 @subject-marker(가) / ~가 ~예요 / ~가 가져요 @have-as-existence(있다)
    having-something.2:
      say: A [ 저=i:저 ~는=TOPIC ] | S 오빠=older-brother@form-matches-speaker [ ~가=SUBJECT ] | V 있어요=exist>have@have-as-existence(있다) .
      also: 저 오빠가 있어요.
      not: 오빠 ~가 > 오빠 ~를 @subject-marker(가) / 오빠 ~이 @form-by-previous-sound(가) / 형 ~이 @form-matches-speaker
    having-something.3:
      say: S 자녀분=child:자녀분+HONORIFIC [ ~이=SUBJECT ] | V 있으세요=exist+HONORIFIC>have@have-as-existence(있다) ?
      notes: left-unsaid
      not: ~이 있으세요 > ~을 있으세요 @subject-marker(이) / ~이 있어 @form-matches-listener / ~이 있세요 @form-by-previous-sound(-으세요)
    having-something.4:
      say: A [ 그_사람들=they:그_사람들 ~은=TOPIC ] | S 딸=daughter [ ~이=SUBJECT ] | V 있어요=exist>have@have-as-existence(있다) .
      also: 그 사람들 딸이 있어요.
    having-something.5:
      say: A [ 우리=we ~는=TOPIC ] | S 차=car [ ~가=SUBJECT ] | V 없어=not:없다+have@absence-with(없다) .
      also:
        - 우리 차가 없어.
        - 차는 없어.
        - 우리 차는 없어.
      not: ~가 없어 > ~를 없어 @subject-marker(가) / ~가 안 있어 @absence-with(없다) / ~이 없어 @form-by-previous-sound(가)
    whose-it-is.1:
      say: S [ 이쪽=this:이쪽 ~은=TOPIC ] | C 제=my:제@owner-before-thing 가족=family | V ~이에요=be .
      also: 이쪽은 저의 가족이에요.
      not: 제 가족 > 가족 제 @owner-before-thing / 저 ~를 가족 @form-of-word(저,제) / 제 ~의 가족 @word-not-needed(의)
    whose-it-is.2:
      say: S 오마르=omar ~는=TOPIC | C 사라=sara [ ~의=of@possession-with(의) ] 남편=husband | V ~이에요=be .
      not: 사라 ~의 남편 > 남편 ~의 사라 @owner-before-thing / 사라 ~에 남편 / 사라 ~를 남편 @possession-with(의)
    whose-it-is.3:
      say: S [ 이거=this:이거 ] | C 오빠=older-brother>your@kin-term-as-pronoun(오빠) 우산=umbrella@owner-before-thing | V ~이야=be+FAMILIAR ?
      not: 오빠 우산 ~이야 > 우산 오빠 ~이야 @owner-before-thing / 오빠 우산 ~야 @form-by-previous-sound(이야) / 오빠 ~를 우산 ~이야 @word-not-needed(를)
    whose-it-is.4:
      say: S 그_사람=she:그_사람>her [ ~의=of@possession-with(의) ] 어머니=mother ~는=TOPIC | C 간호사=nurse | V ~예요=be .
    whose-it-is.5:
      say: A [ 우리=our@owner-before-thing ] 부모님=parent:부모님 ~은=TOPIC | S 농장=farm [ ~이=SUBJECT ] | V 있으셔=exist+HONORIFIC>have@honorific-form(-으시-) .
    story.1:
      say: S 미아=mia ~는=TOPIC | P 실바_선생님=mr-silva ~의=of 책=book ~에서=at | O 사진=photo ~을=OBJECT | V 발견해요=find:발견하다 .
    story.2:
      say: P 사진=photo 속=in:속 ~에서=at | S 젊은=young 남자=man ~가=SUBJECT | O 오토바이=motorcycle ~를=OBJECT | V 타고=take-transport 있어요=be:있다 .
    story.3:
      say: S 이분=this:이분 ~이=SUBJECT | C 아드님=son:아드님+HONORIFIC | V ~이세요=be+HONORIFIC ?
    story.4:
      say: X 아니요=no , | S 그건=that:그것+TOPIC | C 저=i:저 | V ~예요=be !
    story.5:
      say: S2 오토바이=motorcycle ~는=TOPIC | P2 제=my:제 차고=garage ~에=in | V2 있고=be:있다+and , | S 열쇠=key ~도=also | V 있어요=exist>have .
    story.6:
      say: T 오늘=today | S 시간=time | V 있어요=exist>have ?
    story.7:
      say: T 오후=afternoon ~에=in | S 이웃들=neighbor+PLURAL ~은=TOPIC | O2 오토바이=motorcycle ~를=OBJECT | V2 탄=take-transport+ATTRIBUTIVE>on | O 미아=mia ~와=and:와 실바_선생님=mr-silva ~을=OBJECT | V 봐요=see !
      clauses: 2=in-O
  questions:
    - 미아는 어디에서 사진을 발견해요? | 책에서. | 가방에서. | 차고에서.
    - 사진 속 남자는 누구예요? | 실바 선생님. | 실바 선생님의 아들. | 사라의 남편.

at-home:
  title: 집에서
  patterns:
    describing-things:
      name: 어떤지 말하기
      shape: S+이/가 V+아요/어요
      notes: adjective-is-verb subject-marker(이/가) vowel-harmony
      forms:
        - 작다 → 작아요
        - 깨끗하다 → 깨끗해요
        - 차갑다 → 차가워요
    what-is-there:
      name: 어디에 무엇이 있는지 말하기
      shape:
        - P+에 S+이/가 있어요
        - P+에 S+이/가 없어요
      notes: existence-with(있다) absence-with(없다) place-marker(에)
  sentences:
    describing-things.1:
      say: S 부엌=kitchen ~이=SUBJECT | V 작아요=small@adjective-is-verb .
      not: 작아요 > 작어요 @vowel-harmony / 작다 ~이에요 / 작은 ~이에요 @adjective-is-verb
    describing-things.2:
      say: S 물=water [ ~이=SUBJECT ] | V 차가워요=cold@stem-changes(차갑다) .
      not: ~이 차가워요 > ~이 차갑아요 @stem-changes(차갑다) / ~을 차가워요 @subject-marker(이) / ~가 차가워요 @form-by-previous-sound(이)
    describing-things.3:
      say: S 집=house [ ~이=SUBJECT ] | M [ 정말=really ] | V 예뻐요=beautiful:예쁘다@adjective-is-verb !
      also: M S V
      notes: left-unsaid
    describing-things.4:
      say: S 수건=towel [ ~은=TOPIC ] | V 깨끗해요=clean@adjective-is-verb ?
      not: 깨끗해요 > 깨끗하요 @form-of-word(하다,해요) / 깨끗한 있어요 / 깨끗이에요 @adjective-is-verb
    describing-things.5:
      say: S [ 저=i:저 ~는=TOPIC ] | V 너무=very:너무 피곤해요=tired@adjective-is-verb .
      also: 저 너무 피곤해요.
    what-is-there.1:
      say: P 정원=garden ~에=in | S 나무=tree [ ~가=SUBJECT ] | V 있어요=exist@existence-with(있다) .
      also: S P V
      not: ~에 나무 ~가 > ~에서 나무 ~가 @place-marker(에) / ~에 나무 ~를 @subject-marker(가) / ~에 나무 ~이 @form-by-previous-sound(가)
    what-is-there.2:
      say: P 선반=shelf [ 위=on ] ~에=in | S 컵=cup [ ~이=SUBJECT ] | V 있어요=exist@existence-with(있다) .
      also: S P V
      not: ~이 있어요 > ~을 있어요 @subject-marker(이) / ~가 있어요 @form-by-previous-sound(이) / ~이 ~예요 @existence-with(있다)
    what-is-there.3:
      say: P 욕실=bathroom ~에=in | S 샤워기=shower [ ~가=SUBJECT ] | V 있어요=exist@existence-with(있다) ?
      also: S P V
    what-is-there.4:
      say: P 냉장고=fridge ~에=in | S 우유=milk [ ~가=SUBJECT ] | V 없어요=not:없다+exist@absence-with(없다) .
      also:
        - S P V
        - 냉장고 안에 우유가 없어요.
        - 우유가 냉장고 안에 없어요.
      not: ~가 없어요 > ~가 안 있어요 / ~가 아니에요 @absence-with(없다) / ~를 없어요 @subject-marker(가)
    what-is-there.5:
      say: P [ 제=my:제 ] 방=room ~에=in | S 쥐=mouse [ ~가=SUBJECT ] | V 있어요=exist@existence-with(있다) !
      also: S P V
    story.1:
      say: S2 미아=mia ~의=of 아파트=apartment ~는=TOPIC | V2 좋지만=nice+but | S 의자=chair ~가=SUBJECT | V 없어요=not:없다+exist .
    story.2:
      say: S2 오늘=today ~은=TOPIC | C2 생일=birthday | V2 ~인데=be+but | S 미아=mia>she ~는=TOPIC | C 혼자=alone | V ~예요=be .
    story.3:
      say: T 저녁=evening ~에=in | S 무슨=some:무슨 소리=noise ~가=SUBJECT | V 들려요=hear:들리다 .
    story.4:
      say: P 문=door 앞=in-front ~에=in | S 사람들=people ~이=SUBJECT | V 있어요=exist !
    story.5:
      say: C 미아=mia ~의=of 이웃들=neighbor+PLURAL | V ~이에요=be .
    story.6:
      say: S2 톰=tom ~은=TOPIC | O2 케이크=cake ~를=OBJECT | V2 가져오고=bring+and , | S 모두=everyone | O 의자=chair ~를=OBJECT 하나씩=one+every | V 가져와요=bring .
    story.7:
      say: T 이제=now:이제 | S2 집=home>apartment ~은=TOPIC | V2 꽉_찼고=full:꽉_차다+and | S 미아=mia ~는=TOPIC | V 행복해요=happy .
  questions:
    - 문 앞에 누가 있어요? | 미아의 이웃들. | 미아의 부모님. | 미아의 오빠.
    - 모두 무엇을 가져와요? | 의자. | 컵. | 책.

food:
  title: 음식
  patterns:
    liking-things:
      name: 좋아하는 것 말하기
      shape: S+은/는 O+을/를 좋아해요
      notes: like-with(좋아하다) object-marker(을/를)
      forms: 좋아해요 → 안 좋아해요
    wanting-and-ordering:
      name: 원하는 것 말하고 주문하기
      shape:
        - S O V+고 싶어요
        - O 주세요
      notes: want-with(-고_싶다) request-with(주세요)
      forms:
        - 저는 먹고 싶어요
        - 니나는 먹고 싶어 해요
  sentences:
    liking-things.1:
      say: S [ 저=i:저 ~는=TOPIC ] | O 초콜릿=chocolate [ ~을=OBJECT ] | V 좋아해요=like@like-with(좋아하다) .
      also:
        - O S V
        - 저 초콜릿을 좋아해요.
        - 저는 초콜릿 좋아요.
        - 저 초콜릿 좋아요.
      not: ~을 좋아해요 > ~을 좋아요 @word-for-this-sense(좋아하다,좋다) / ~를 좋아해요 @form-by-previous-sound(을) / ~에 좋아해요 @like-with(좋아하다)
    liking-things.2:
      say: S [ 너=you ] | O 치즈=cheese [ ~를=OBJECT ] | V 좋아해=like+FAMILIAR@like-with(좋아하다) ?
      also: O S V
      not: ~를 좋아해 > ~가 좋아해 @like-with(좋아하다) / ~을 좋아해 @form-by-previous-sound(를) / ~를 좋아하세요 @form-matches-listener
    liking-things.3:
      say: S [ 제=my:제 ] 딸=daughter ~은=TOPIC | O 채소=vegetable [ ~를=OBJECT ] | X 안=not | V 좋아해요=like@like-with(좋아하다) .
      also:
        - O S X V
        - 제 딸 채소를 안 좋아해요.
      not: ~를 안 좋아해요 > ~가 안 좋아해요 @like-with(좋아하다) / ~를 좋아해요 안 @negation-before-verb / ~를 아니 좋아해요 @negation-with(안)
    liking-things.4:
      say: S [ 우리=we ~는=TOPIC ] | O 이=this 식당=restaurant [ ~을=OBJECT ] | V 좋아해=like+FAMILIAR@like-with(좋아하다) .
      also:
        - O S V
        - 우리 이 식당을 좋아해.
    liking-things.5:
      say: S 아이들=child+PLURAL ~은=TOPIC | O 아이스크림=ice-cream [ ~을=OBJECT ] | V [ 아주=very ] 좋아해요=like>love@like-with(좋아하다) .
      also:
        - O S V
        - 아이들은 아주 아이스크림을 좋아해요.
    wanting-and-ordering.1:
      say: S [ 저=i:저 ~는=TOPIC ] | O 샌드위치=sandwich [ ~를=OBJECT ] | V 먹고=eat 싶어요=want:싶다@want-with(-고_싶다) .
      also:
        - O S V
        - 저 샌드위치를 먹고 싶어요.
      not: 먹고 싶어요 > 먹어 싶어요 / 먹다 싶어요 @want-with(-고_싶다) / 싶어요 먹고 @word-before-word(먹고,싶어요)
    wanting-and-ordering.2:
      say: O 설탕=sugar [ ~을=OBJECT ] | V 드릴까요=give:드리다+HUMBLE+QUESTION>want@humble-form(드리다) ?
      not: ~을 드릴까요 > ~을 줄까 @form-matches-listener / ~를 드릴까요 @form-by-previous-sound(을) / ~이 드릴까요 @object-marker(을)
    wanting-and-ordering.3:
      say: S [ 그_사람=she:그_사람 ~은=TOPIC ] | O 밥=rice [ ~을=OBJECT ] | X 안=not | V 먹고=eat 싶어_해요=want:싶어_하다+THIRD_PERSON@want-with(-고_싶어_하다) .
      also:
        - O S X V
        - 밥은 안 먹고 싶어 해요.
        - 그 사람 밥은 안 먹고 싶어 해요.
        - 그 사람 밥을 안 먹고 싶어 해요.
    wanting-and-ordering.4:
      say: O 샐러드=salad [ 하나=one ] | V 주세요=give+please>want+please@request-with(주세요) .
      not: 샐러드 하나 주세요 > 하나 샐러드 주세요 @word-after-noun(하나) / 샐러드 하나 줘 @form-matches-listener / 샐러드 하나 싶어요 @request-with(주세요)
    wanting-and-ordering.5:
      say: A [ 저희=we:저희 ~는=TOPIC ] | O 주스=juice [ ~를=OBJECT ] | V 주세요=give+please>want+please@request-with(주세요) .
      also: 저희 주스를 주세요.
    story.1:
      say: S 사라=sara ~는=TOPIC | V2 배가_고파서=hungry+so | O 수프=soup ~를=OBJECT | V 먹고=eat 싶어_해요=want:싶어_하다 .
    story.2:
      say: S2 오마르=omar ~가=SUBJECT | V2 요리하지만=cook+but | S 수프=soup ~가=SUBJECT | V 너무=very:너무 짜요=salty .
    story.3:
      say: S 내=my 수프=soup | V 마음에_들어=like:마음에_들다@liked-thing-is-subject(마음에_들다) ?
    story.4:
      say: S 그릇=bowl ~은=CONTRAST | V 마음에_들어=like:마음에_들다 .
    story.5:
      say: S 오마르=omar ~는=TOPIC | O2 수프=soup ~를=OBJECT | V2 맛보고=taste-verb+and | R 식당=restaurant ~에=to:에 | V 전화해요=call .
    story.6:
      say: O 피자=pizza 한=one 판=CLASSIFIER | V 주세요=give+please>want+please .
    story.7:
      say: S 종업원=waiter ~은=TOPIC | T 이미=already | O 두=two 사람=person ~의=of 주소=address ~를=OBJECT | V 알아요=know .
  questions:
    - 사라는 무엇을 마음에 들어 해요? | 그릇. | 수프. | 빵.
    - 오마르는 무엇을 주문해요? | 피자. | 샐러드. | 밥.

shopping:
  title: 쇼핑
  patterns:
    what-kind:
      name: 어떤 것인지 말하기
      shape: S …(으)ㄴ O V
      notes: adjective-before-noun modifier-linker(-(으)ㄴ)
      forms:
        - 크다 → 큰 상자
        - 좋다 → 좋은 가격
        - 하얗다 → 하얀 셔츠
    counting-and-amounts:
      name: 수와 양 말하기
      shape:
        - S O+을/를 세 개 V
        - S O 세 개를 V
      notes: classifier-needed(개) singular-after-number
      forms:
        - 하나 → 한 개
        - 둘 → 두 병
        - 셋 → 세 개
        - 넷 → 네 벌
  sentences:
    what-kind.1:
      say: S [ 저=i:저 ~는=TOPIC ] | O 하얀=white:하얗다+ATTRIBUTIVE@adjective-before-noun 셔츠=shirt [ ~를=OBJECT ] | V 갖고=have:갖다 싶어요=want:싶다 .
      also:
        - O S V
        - 저 하얀 셔츠를 갖고 싶어요.
      not: 하얀 셔츠 > 셔츠 하얀 @adjective-before-noun / 하얗다 셔츠 / 하얘요 셔츠 @form-of-word(하얗다,하얀)
    what-kind.2:
      say: A 니나=nina ~는=TOPIC | S 새=new@adjective-before-noun 신발=shoe [ ~이=SUBJECT ] | V 필요해요=need .
      also: S A V
    what-kind.3:
      say: S 큰=big+ATTRIBUTIVE@adjective-before-noun 상자=box [ ~가=SUBJECT ] | V 있어요=exist>have ?
      not: 큰 > 크다 / 크는 / 크은 @form-of-word(크다,큰)
    what-kind.4:
      say: S [ 그_사람=she:그_사람 ~은=TOPIC ] | O 빨간=red:빨갛다+ATTRIBUTIVE@adjective-before-noun 원피스=dress [ ~를=OBJECT ] | V 좋아해요=like .
      also: O S V
      not: 빨간 원피스 > 원피스 빨간 @adjective-before-noun / 빨갛은 원피스 / 빨갛다 원피스 @form-of-word(빨갛다,빨간)
    what-kind.5:
      say: S [ 그건=that:그것+TOPIC ] | C 좋은=good+ATTRIBUTIVE@adjective-before-noun 가격=price | V ~이에요=be .
      not: 좋은 > 좋는 / 좋다 / 좋게 @form-of-word(좋다,좋은)
    counting-and-amounts.1:
      say: S 톰=tom ~은=TOPIC | O 토마토=tomato [ ~를=OBJECT ] | M 세=three 개=CLASSIFIER@classifier-needed(개) | V 사요=buy .
      also:
        - O S M V
        - 톰은 토마토 세 개를 사요.
        - 토마토 세 개를 톰은 사요.
        - 톰은 토마토 셋 사요.
      not: 세 개 > 셋 개 @form-of-word(셋,세) / 삼 개 @word-for-this-sense(세,삼) / 세 명 @classifier-for-noun(개,토마토)
    counting-and-amounts.2:
      say: A [ 우리=we ] | S 달걀=egg [ ~이=SUBJECT ] | M 여섯=six 개=CLASSIFIER@classifier-needed(개) | V 필요해=need+FAMILIAR .
      not: 여섯 개 > 개 여섯 @word-before-word(여섯,개) / 육 개 @word-for-this-sense(여섯,육) / 여섯 명 @classifier-for-noun(개,달걀)
    counting-and-amounts.3:
      say: O 물=water [ ~을=OBJECT ] | M 두=two@form-of-word(둘,두) 병=bottle | V 주세요=give+please>want .
      also: 물 두 병을 주세요.
      not: 두 병 > 둘 병 @form-of-word(둘,두) / 병 두 @word-before-word(두,병) / 두 병들 @singular-after-number
    counting-and-amounts.4:
      say: P 이=this 거리=street ~에=in [ ~는=TOPIC ] | S 가게=store [ ~가=SUBJECT ] | V 많아요=many:많다>many+exist@adjective-is-verb .
      also:
        - S P V
        - 이 거리는 가게가 많아요.
    counting-and-amounts.5:
      say: A [ 저=i:저 ~는=TOPIC ] | S 돈=money [ ~이=SUBJECT ] | M 조금=a-little@word-after-noun(조금) | V 있어요=exist>have .
      also:
        - (A M S / S A M) V
        - 저 돈이 조금 있어요.
    story.1:
      say: S 레오=leo ~는=TOPIC | O 새=new 코트=coat ~를=OBJECT | V 사고=buy 싶어_해요=want:싶어_하다 .
    story.2:
      say: S 레오=leo ~와=and:와 미아=mia ~는=TOPIC | P 비싼=expensive 가게=store ~에=in | V 있어요=be:있다 .
    story.3:
      say: S 레오=leo ~는=TOPIC | O 검은색=black 코트=coat 다섯=five 벌=CLASSIFIER@classifier-for-noun(벌,코트) ~과=and:과 파란색=blue 코트=coat 네=four 벌=CLASSIFIER ~을=OBJECT | V 입어_봐요=try-on .
    story.4:
      say: S 이=this 코트들=coat+PLURAL ~은=TOPIC | V 마음에_안_들어요=like:마음에_들다+not .
    story.5:
      say: T 그때=then:그때 | P 의자=chair 위=on ~에=in | S 갈색=brown 코트=coat ~가=SUBJECT | V 보여요=see:보이다 .
    story.6:
      say: S 나=i | O 이=this 멋진=beautiful:멋지다 코트=coat | V 사고=buy 싶어=want:싶다 !
    story.7:
      say: X 오빠=older-brother>leo@kin-term-as-pronoun(오빠) , | S 그거=that:그거 | C 오빠=older-brother>your 헌=old:헌 코트=coat | V ~야=be+FAMILIAR .
  questions:
    - 레오는 검은색 코트를 몇 벌 입어 봐요? | 다섯 벌. | 네 벌. | 두 벌.
    - 레오는 어떤 코트를 마음에 들어 해요? | 자기의 헌 코트. | 파란색 코트. | 미아의 코트.

getting-to-know-you:
  title: 서로 알아 가기
  patterns:
    asking-what-who:
      name: 무엇인지, 누구인지 묻기
      shape:
        - S 뭐 V ?
        - S 누구예요 ?
        - 누가 V ?
      notes: question-word-in-place contraction(누구,가)
      forms:
        - 무엇 → 뭐
        - 누구 + 가 → 누가
        - 무슨 + 뜻 → 무슨 뜻
    asking-where-when:
      name: 어디인지, 언제인지 묻기
      shape:
        - S 어디에 V ?
        - S 언제 V ?
      notes: question-word-in-place place-marker(에)
  sentences:
    asking-what-who.1:
      say: S [ 너=you ~는=TOPIC ] | O 뭐=what:뭐@question-word-in-place | V 공부해=study+FAMILIAR ?
      also: 너 뭐 공부해?
      not: 뭐 공부해 > 뭐 ~가 공부해 @word-not-needed(가) / 뭐 공부하세요 @form-matches-listener / 어느 공부해 @word-for-this-sense(뭐,어느)
    asking-what-who.2:
      say: S 이름=name [ ~이=SUBJECT ] | C 뭐=what:뭐@question-word-in-place | V ~예요=be ?
      not: 뭐 ~예요 > 무슨 ~예요 / 누구 ~예요 @word-needed(뭐) / 뭐 ~야 @form-matches-listener
    asking-what-who.3:
      say: S 저=that:저 키가_큰=tall 여자분=woman:여자분 [ ~은=TOPIC ] | C 누구=who@question-word-in-place | V ~예요=be ?
      also: 키가 큰 저 여자분은 누구예요?
      not: 누구 ~예요 > 누가 ~예요 @word-for-this-sense(누구,누가) / 누구 ~를 ~예요 @word-not-needed(를) / ~예요 누구 @verb-last
    asking-what-who.4:
      say: S 이=this 단어=word [ ~는=TOPIC ] | C 무슨=what:무슨@word-before-noun(무슨) 뜻=meaning:뜻 | V ~이에요=be>mean ?
      not: 무슨 뜻 > 뭐 뜻 @word-for-this-sense(무슨,뭐) / 뜻 무슨 @word-before-noun(무슨) / 무엇 뜻 @word-for-this-sense(무슨,무엇)
    asking-what-who.5:
      say: E 누가=who+SUBJECT@contraction(누구,가) | S 질문=question [ ~이=SUBJECT ] | V 있어요=exist>have ?
    asking-where-when.1:
      say: S [ 언니=you:언니@kin-term-as-pronoun(언니) ~는=TOPIC ] | P 어디=where@question-word-in-place [ ~에=in ] | V 살아=live+FAMILIAR ?
      also: 언니 어디에 살아?
      not: 어디 ~에 > ~에 어디 @word-after-noun(에) / 어디 ~가 / 어디 ~에게 @place-marker(에)
    asking-where-when.2:
      say: S 파티=party [ ~는=TOPIC ] | T 언제=when@question-word-in-place | V 시작해요=start ?
      also: T S V
      not: 언제 > 언제 ~에 @word-not-needed(에) / 언제 ~를 @word-not-needed(를) / 때 @word-for-this-sense(언제,때)
    asking-where-when.3:
      say: S 화장실=restroom [ ~이=SUBJECT ] | P 어디=where@question-word-in-place [ ~에=in ] | V 있어요=be:있다 ?
      also: P S V
      not: 어디 ~에 > 어디 ~에서 / 어디 ~를 @place-marker(에) / ~에 어디 @word-after-noun(에)
    asking-where-when.4:
      say: S 도서관=library [ ~은=TOPIC ] | T 언제=when@question-word-in-place | O [ 문=door>close ~을=OBJECT ] | V 닫아요=close ?
      also:
        - (T S O / S O T) V
        - 도서관은 언제 문 닫아요?
        - 도서관 문은 언제 닫아요?
    asking-where-when.5:
      say: S [ 우리=our ] 손님들=guest+PLURAL [ ~은=TOPIC ] | P 어디=where@question-word-in-place [ ~에=in ] | V 있어=be:있다+FAMILIAR ?
      also: P S V
    story.1:
      say: S 레오=leo ~는=TOPIC | P 기차=train ~에서=at | M 한=one 여자=woman ~와=with:와 | V 이야기해요=talk .
    story.2:
      say: P 어디=where ~에서=at | V 일하세요=work+HONORIFIC ?
    story.3:
      say: P 오래된=old 다리=bridge 근처=near 사무실=office ~에서=at | V 일해요=work .
    story.4:
      say: S2 제=my:제 여동생=younger-sister ~도=also | P2 거기=there ~에서=at | V2 일하는데=work+and , | S 상사=boss ~가=SUBJECT | V 아주=very 엄해요=strict !
    story.5:
      say: S 여동생=younger-sister 이름=name ~이=SUBJECT | C 뭐=what:뭐 | V ~예요=be ?
    story.6:
      say: S 이름=name ~은=TOPIC | C 미아=mia | V ~예요=be .
    story.7:
      say: S 제가=i:저+SUBJECT | C 그=that 아주=very 엄한=strict 상사=boss | V ~예요=be .
  questions:
    - 사무실은 어디에 있어요? | 다리 근처에. | 도서관 근처에. | 호텔 근처에.
    - 기차에서 만난 여자는 누구예요? | 미아의 상사. | 미아의 의사. | 미아의 이웃.

in-town:
  title: 시내에서
  patterns:
    going-and-coming:
      name: 어디로 가고 어디서 오는지 말하기
      shape:
        - S P+에 가요
        - S P+에서 와요
        - S P+에서 P+까지 V
      notes: destination-marker(에) source-marker(에서)
    giving-instructions:
      name: 지시하기
      shape:
        - O V+아/어 주세요
        - O V+(으)세요
        - O V+지 마세요
      notes: request-with(-아/어_주세요) command-form negative-command-with(-지_마세요)
      forms:
        - 열다 → 열어 주세요
        - 보다 → 보세요, 봐
        - 잊다 → 잊지 마세요, 잊지 마
  sentences:
    going-and-coming.1:
      say: S 톰=tom ~은=TOPIC | P 시장=market [ ~에=to:에@destination-marker(에) ] | V 가요=go .
      also:
        - P S V
        - 톰이 시장에 가요.
        - 시장에 톰이 가요.
      not: 시장 ~에 > 시장 ~의 / 시장 ~이 @destination-marker(에) / ~에 시장 @word-after-noun(에)
    going-and-coming.2:
      say: S 이=this 기차=train [ ~는=TOPIC ] | P 파리=paris ~에서=from@source-marker(에서) | V 와요=come .
      also: P S V
      not: 파리 ~에서 와요 > 파리 ~한테서 와요 @source-marker(에서) / ~에서 파리 와요 @word-after-noun(에서) / 파리 ~에서 오아요 @form-of-word(오다,와요)
    going-and-coming.3:
      say: S 이=this 버스=bus [ ~는=TOPIC ] | P 공항=airport [ ~에=to:에@destination-marker(에) ] | V 가요=go ?
      also: P S V
      not: ~에 > ~에게 / ~한테 / ~의 @destination-marker(에)
    going-and-coming.4:
      say: S [ 우리=we ~는=TOPIC ] | T 토요일=saturday ~마다=every | P 해변=beach [ ~에=to:에@destination-marker(에) ] | V 가=go+FAMILIAR .
      also:
        - (S T P) V
        - 우리 토요일마다 해변에 가.
        - 토요일마다 우리 해변에 가.
    going-and-coming.5:
      say: S [ 저=i:저 ~는=TOPIC ] | P 역=station ~에서=from@source-marker(에서) | Pb 사무실=office ~까지=to:까지 | V 걸어가요=walk:걸어가다 .
      also:
        - (S (P Pb)) V
        - 저 역에서 사무실까지 걸어가요.
        - 역에서 사무실까지는 걸어가요.
    giving-instructions.1:
      say: O 문=door [ ~을=OBJECT ] | X [ 좀=please ] | V 열어=open 주세요=please:주세요+IMPERATIVE@request-with(-아/어_주세요) .
      also: X O V
      not: 열어 주세요 > 열고 주세요 / 열다 주세요 @request-with(-아/어_주세요) / 열어 줘 @form-matches-listener
    giving-instructions.2:
      say: P 모퉁이=corner ~에서=at | Pb 오른쪽=right-direction ~으로=to | V 도세요=turn+IMPERATIVE@command-form .
      also: Pb P V
      not: ~으로 도세요 > ~으로 돌으세요 @form-of-word(돌다,도세요) / ~로 도세요 @form-by-previous-sound(으로) / ~으로 돌아 @form-matches-listener
    giving-instructions.3:
      say: O 지도=map [ ~를=OBJECT ] | X [ 좀=please ] | V 봐=look+IMPERATIVE+FAMILIAR@command-form .
      also: X O V
    giving-instructions.4:
      say: O 표=ticket [ ~를=OBJECT ] | V 잊지=forget:잊다 마=not:말다+IMPERATIVE@negative-command-with(-지_마) !
      not: 잊지 마 > 잊어 마 / 마 잊지 / 잊고 마 @negative-command-with(-지_마)
    giving-instructions.5:
      say: P 여기=here ~에서=at | V 기다려=wait 주세요=please:주세요+IMPERATIVE@request-with(-아/어_주세요) .
    story.1:
      say: S 미아=mia ~는=TOPIC | M 톰=tom ~의=of 개=dog ~와=with:와 | P 공원=park ~에=to:에 | V 가요=go .
    story.2:
      say: O2 집=home ~에=to:에 가는=go 길=way-route ~을=OBJECT | V2 잊어버려서=forget+so | R 톰=tom ~에게=to:에게 | V 전화해요=call .
    story.3:
      say: V2 걱정하지=worry 말고=not:말다+and | O 개=dog ~를=OBJECT | V 따라가=follow+IMPERATIVE .
    story.4:
      say: S 개=dog ~는=TOPIC | P 공원=park ~에서=from | Pb 시장=market ~까지=to:까지 | V 달려요=run .
    story.5:
      say: S 개=dog ~는=TOPIC | P2 거기=there ~에=in | V2 앉아서=sit+and | O 큰=big 뼈=bone ~를=OBJECT | V 봐요=look .
    story.6:
      say: S 미아=mia ~는=TOPIC | T2 십=ten:십 분=minute 동안=for-duration | V2 기다리다가=wait+and+then | O 그=that 뼈=bone ~를=OBJECT | V 사요=buy .
    story.7:
      say: T 이제=now:이제 | S 개=dog ~는=TOPIC | O 집=home ~에=to:에 가는=go 길=way-route ~을=OBJECT | V 기억해요=remember !
  questions:
    - 개는 어디로 달려가요? | 시장으로. | 역으로. | 해변으로.
    - 미아는 무엇을 사요? | 뼈. | 지도. | 표.

free-time:
  title: 여가
  patterns:
    being-able:
      name: 할 수 있는 것 말하기
      shape:
        - S O V+(으)ㄹ 수 있어요
        - S O V+(으)ㄹ 줄 알아요
        - S O 못 V
      notes: ability-with(-(으)ㄹ_수_있다) skill-or-possibility(-(으)ㄹ_줄_알다,-(으)ㄹ_수_있다) negation-with(못)
      forms:
        - 가다 → 갈 수 있어요
        - 읽다 → 읽을 수 있어요
        - 치다 → 칠 줄 알아요
    how-often:
      name: 얼마나 자주인지 말하기
      shape:
        - S T O V
        - S O T V
      notes: frequency-before-verb present-for-habit
      forms:
        - 가끔 → 자주 → 항상
        - 일주일 → 일주일에 한 번
  sentences:
    being-able.1:
      say: S [ 저=i:저 ~는=TOPIC ] | V 수영할=swim 수=can@ability-with(-(으)ㄹ_수_있다) 있어요=can+PART .
      also: 저 수영할 수 있어요.
      not: 수영할 수 > 수영하다 수 / 수영해 수 @ability-with(-(으)ㄹ_수_있다) / 수영할 @word-needed(수)
    being-able.2:
      say: S 오마르=omar ~는=TOPIC | O 기타=guitar [ ~를=OBJECT ] | V 칠=play-music:치다 줄=can:할_줄_알다@ability-with(-(으)ㄹ_줄_알다) 알아요=know>can .
      also: O S V
      not: 칠 줄 알아요 > 치 줄 알아요 @ability-with(-(으)ㄹ_줄_알다) / 칠 줄 있어요 @fixed-pair(줄,알다) / 놀 줄 알아요 @word-for-this-sense(치다,놀다)
    being-able.3:
      say: S [ 너=you ] | V 춤출=dance 줄=can:할_줄_알다@ability-with(-(으)ㄹ_줄_알다) 알아=know>can ?
    being-able.4:
      say: S [ 저희=our:저희>my ] 아버지=father ~는=TOPIC | O 노래=song>sing [ ~를=OBJECT ] | V 못하세요=not:못하다+can+HONORIFIC@negative-verb(못하다) .
      also:
        - O S V
    being-able.5:
      say: S [ 우리=we ~는=TOPIC ] | T 내일=tomorrow | V 갈=go>come 수=can@ability-with(-(으)ㄹ_수_있다) 있어=can+PART .
      also:
        - T S V
        - 우리 내일 갈 수 있어.
        - 내일 우리 갈 수 있어.
      not: 갈 수 > 가을 수 @form-by-previous-sound(-ㄹ) / 가다 수 @ability-with(-(으)ㄹ_수_있다) / 갈 줄 @skill-or-possibility(-(으)ㄹ_줄_알다,-(으)ㄹ_수_있다)
    how-often.1:
      say: S 레오=leo ~는=TOPIC | T 자주=often@frequency-before-verb | V 여행해요=travel .
      also: T S V
      not: 자주 > 자주 ~에 @word-not-needed(에) / 자주 ~를 @word-not-needed(를) / 많은 @word-for-this-sense(자주,많은)
    how-often.2:
      say: S [ 저=i:저 ~는=TOPIC ] | T 매일=every:매일+day@frequency-before-verb | O 책=book>read [ ~을=OBJECT ] | V 읽어요=read .
      also:
        - (S T O) V
        - 저 매일 책을 읽어요.
      not: 매일 > 매일 ~에 @word-not-needed(에) / 매일 ~에서 @word-not-needed(에서) / 매일 ~로 @word-not-needed(로)
    how-often.3:
      say: S [ 우리=we ~는=TOPIC ] | T 가끔=sometimes@frequency-before-verb | O 옛날=old:옛날 영화=movie [ ~를=OBJECT ] | V 봐=watch+FAMILIAR .
      also:
        - (S T O) V
        - 우리 가끔 옛날 영화를 봐.
        - 우리 옛날 영화를 가끔 봐.
    how-often.4:
      say: S [ 그분=she:그분 ~은=TOPIC ] | T 항상=always@frequency-before-verb | P 차=car ~에서=at | O 음악=music [ ~을=OBJECT ] | V 들으세요=listen+HONORIFIC@stem-changes(듣다) .
      also: ((S T P) O / S (T P O)) V
    how-often.5:
      say: S [ 두_사람=they:두_사람 ~은=TOPIC ] | T 일주일=week:일주일 ~에=in>every@word-before-word(일주일에,한_번) 한_번=once | O 테니스=tennis [ ~를=OBJECT ] | V 쳐요=play:치다 .
      also: (S T O) V
      not: ~에 한_번 > ~에 하나_번 @form-of-word(하나,한) / ~에서 한_번 @time-marker(에) / ~에 한_개 @word-for-this-sense(번,개)
    story.1:
      say: S 니나=nina ~는=TOPIC | P2 강=river ~에=to:에 | T2 자주=often | V2 가지만=go+but | O 수영=swim:수영 ~을=OBJECT | V 못해요=not:못하다+can .
    story.2:
      say: S 실바_선생님=mr-silva ~은=TOPIC | T 아침=morning ~마다=every | P 거기=there ~에서=at | V 수영해요=swim .
    story.3:
      say: O 저=i:저 | X 좀=please | V 가르쳐=teach 주실=APPLICATIVE+HONORIFIC 수_있어요=can ?
    story.4:
      say: X 네=yes , | L 그런데=but:그런데 | A 저=i:저 ~도=also | S 도움=help-noun ~이=SUBJECT | V 필요해요=need . | O2 사진=photo ~을=OBJECT | V2 못=not:못+can 보내요=send .
      clauses: 2=main
    story.5:
      say: S 두_사람=they:두_사람 ~은=TOPIC | T 토요일=saturday ~마다=every | M 함께=together | V 연습해요=practice-verb .
    story.6:
      say: T 이제=now:이제 | S 니나=nina ~는=TOPIC | V 수영할=swim 수_있어요=can .
    story.7:
      say: L 그리고=and | S 실바_선생님=mr-silva ~은=TOPIC | T 매일=every:매일+day | O 고양이=cat 사진=photo ~을=OBJECT | M 스무=twenty 장씩=CLASSIFIER | V 보내요=send !
  questions:
    - 니나와 실바 선생님은 얼마나 자주 함께 연습해요? | 토요일마다. | 아침마다. | 일요일마다.
    - 실바 선생님의 사진에는 무엇이 있어요? | 고양이. | 정원. | 강.
