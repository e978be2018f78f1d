action.continue: 계속
action.back: 뒤로
action.close: 닫기
action.cancel: 취소
action.retry: 다시 시도
action.skip: 건너뛰기
action.start: 시작
action.listen: 듣기
action.listen-slowly: 천천히 듣기
action.clear-search: 검색어 지우기
action.home: 학습 경로로
state.loading: 불러오는 중…
state.no-results: 검색 결과가 없어요. 철자를 바꿔 보세요.

role.subject: 주어
role.verb: 동사
role.object: 목적어
role.complement: 보어
role.time: 시간
role.place: 장소
role.receiver: 받는 사람
role.topic: 주제
role.experiencer: 당사자
role.manner: 방법·이유
role.link: 연결어
role.other: 기타

context.by: "말하는 사람: {{who}}"
context.to: "{{who}}에게"
context.about: "{{who}}에 대해"
context.female: "{{name}}(여)"
context.male: "{{name}}(남)"
context.a-man: 한 남자
context.a-woman: 한 여자
context.men: 남자들
context.women: 여자들
context.a-group: 여러 사람
context.familiar: 친근하게
context.polite: 공손하게
context.inclusive: ‘우리’에 듣는 사람 포함
context.exclusive: ‘우리’에서 듣는 사람 제외

gloss.here: "{{literal}}, 여기서는: {{sense}}"
why.now.first: 여기서는 이 부분이 맨 앞에 와요.
why.now.last: 여기서는 이 부분이 맨 끝에 와요.
why.now.after: 여기서는 이 부분이 {{phrase}} 뒤에 와요.
why.usual.first: 보통은 맨 앞에 와요.
why.usual.last: 보통은 맨 끝에 와요.
why.usual.after: 보통은 {{phrase}} 뒤에 와요.

route.title: 단어를 문장으로
route.source: 내가 쓰는 언어
route.target: 배울 언어
route.search: 언어 검색
route.same: 서로 다른 두 언어를 골라 주세요.

level.title: 어디서부터 시작할까요?
level.skipping: 이전 레벨은 건너뛴 것으로 표시돼요. 나중에 학습할 수도 있어요.
level.start: "{{level}}부터 시작"
level.A1.name: 입문
level.A1.can: 나와 일상생활에 대해 간단히 말할 수 있어요.
level.A2.name: 초급
level.A2.can: 지난 일과 계획을 이야기하고 이유를 말할 수 있어요.
level.B1.name: 중급
level.B1.can: 생각을 이어 말하고, 조건을 달고, 남의 말을 전할 수 있어요.
level.B2.name: 중상급
level.B2.can: 상상과 후회를 표현하고 주장을 펼 수 있어요.
level.C1.name: 고급
level.C1.can: 요점을 강조하고, 주장에 단서를 달고, 협상할 수 있어요.
level.C2.name: 최고급
level.C2.can: 반어와 완곡한 표현, 격식체와 문어체를 쓸 수 있어요.

placement.offer: 잘 모르겠다면 다섯 문장 풀어 보기
placement.pass: 모르겠어요
placement.result: "{{level}}부터 시작하는 걸 추천해요"
placement.score: "{{total}}문제 중 {{right}}문제 정답"
placement.other: 다른 레벨 선택

path.power: 문장력
path.due: 복습할 항목
path.growing: "익히는 중인 문형: {{number}}개"
path.level-share: "익힌 {{level}} 문형: {{total}}개 중 {{done}}개"
path.resume: 이어 하기 · {{step}}/{{total}}단계
path.free-units: A1의 첫 세 단원은 무료예요.
path.show-free: 보러 가기
path.change-route: 언어 변경

status.locked: 잠김
status.premium: 프리미엄
status.available: 학습 가능
status.in-progress: 학습 중
status.completed: 완료
status.skipped: 건너뜀

unit.locked: 앞 단원을 마치면 열려요.
unit.leave: 저장하고 나가기
unit.progress: 진행 상황
unit.review: 단원 복습
unit.complete: 단원 완료!
unit.level-complete: "{{level}} 레벨 완료!"
unit.accuracy: 정답률
unit.sentences: 문장
unit.words: 단어
unit.learned: 연습한 내용
unit.almost: 거의 다 왔어요
unit.almost-why: 이 단원을 마치려면 {{needed}} 이상이어야 해요. 한 번 더 복습하면 기억에 남을 거예요.
unit.review-again: 다시 복습

match.title: 단어의 짝을 맞춰 보세요
match.right: 짝이 맞아요.
match.wrong: 짝이 맞지 않아요.

pattern.title: 새 문형
pattern.shape: 문장 구조
pattern.example: 예문

build.title: 문장을 만들어 보세요
build.answer: 내 답
build.bank: 단어 카드
build.check: 확인
build.hint: 힌트
build.hint-step: 힌트 {{step}}/3
build.hint-role: "다음에 올 부분: {{role}}"
build.hint-placed: "다음 카드: {{word}}"
build.hint-done: 빠진 게 없어요. 답을 확인해 보세요.
build.hint-extra: 문장은 {{word}} 앞에서 끝나요.
build.right: 정답이에요!
build.wrong: 아쉬워요
build.wrong-at: "{{position}}번째 자리를 살펴보세요."
build.missing: 아직 빠진 게 있어요.
build.tries: "남은 기회: {{number}}번"
build.solution: 정답을 알려 드릴게요
build.placed: "{{word}} 카드를 놓았어요."
build.removed: "{{word}} 카드를 뺐어요."
build.insert: "{{word}} 앞에 넣기"
build.tip: 카드를 길게 누르면 뜻이 보여요. 카드 사이를 누르면 그 자리에 넣을 수 있어요.
build.object: 내 답도 맞아요
build.objected: 알겠어요. 이 답은 오답으로 치지 않아요. 설정에서 다시 볼 수 있어요.

type.title: 문장을 입력해 보세요
type.by-reading: 로마자로 입력해도 돼요.
type.show-tiles: 카드 보기
type.accents: "철자에 주의하세요: {{word}}"
type.other-form: "입력한 {{typed}} 형태는 정답과 달라요. 글자에 붙은 부호를 살펴보세요."
type.other-word: 이 문장은 {{typed}} 대신 다른 단어를 써서 채점하지 않았어요. 다시 입력하거나 카드를 보세요.

listen.title: 들리는 대로 만들어 보세요
listen.cannot: 지금은 못 들어요

find.title: "이 부분을 누르세요: {{role}}"

xray.button: 분석
xray.title: 문장 분석
xray.meaning: 뜻
xray.why: 여기에 오는 이유
xray.unsaid: 알아 두기
xray.also: 다른 정답
xray.more: 더 보기
xray.clause.main: 주절
xray.clause.adverbial: 종속절
xray.clause.relative: 꾸미는 절

word.form: 기본형
word.sentences: 이 단어가 나오는 문장

correct.title: 틀린 곳을 누르세요
correct.choose: 알맞은 말을 고르세요
correct.not-here: 그 부분은 맞아요. 다시 살펴보세요.

story.title: 이야기
story.tip: 문장을 누르면 번역과 분석을 볼 수 있어요.
story.question: 문제 {{number}}/{{total}}
story.translate: 번역 보기
story.reread: 이야기 다시 읽기

speak.title: 소리 내어 말해 보세요
speak.record: 녹음
speak.stop: 중지
speak.play: 재생
speak.recording: 녹음 중… 최대 15초
speak.private: 녹음은 이 기기에만 저장되고 앱을 나가면 삭제돼요.
speak.reason: 문장을 녹음해 내 목소리를 들어 보려면 마이크가 필요해요. 녹음은 기기 밖으로 전송되지 않아요.
speak.denied: 마이크가 꺼져 있어요
speak.open-settings: 설정 열기
speak.browser-steps: 브라우저의 사이트 설정에서 마이크를 허용한 뒤 다시 시도해 주세요.
speak.failed: 녹음하지 못했어요. 다시 시도해 주세요.
speak.no-voice: 기기에 이 언어의 음성이 없어요. 기기의 텍스트 음성 변환 설정에서 추가할 수 있어요.

review.title: 복습
review.empty: "지금은 복습할 게 없어요. 다음 복습: {{time}}"
review.none-yet: 아직 복습할 게 없어요. 단원에서 배운 내용이 여기에 다시 나와요.
review.weakest: 약한 문형 연습하기
review.done: 복습 완료!
review.remaining: "남은 복습: {{number}}개"
review.more: 계속하기

words.title: 단어
words.search: 단어 검색
words.empty: 배운 단어가 여기에 모여요.
words.first-unit: 첫 단원 시작하기
words.strength: 숙련도 {{box}}/5
words.due-now: 지금 복습
words.due: "다음 복습: {{date}}"

patterns.title: 문형
patterns.search: 문형 검색
patterns.practice: 연습하기
patterns.mastered: 익힘
patterns.growing: 익히는 중
patterns.new: 시작 전

progress.title: 학습 기록
progress.power-how: 며칠에 걸쳐 다섯 문장을 모두 기억해 내면 그 문형을 익힌 거예요. 레벨이 높을수록 문장력이 많이 올라요.
progress.mastered: 익힌 문형
progress.units: 완료한 단원
progress.of: "{{done}}/{{total}}"
progress.days: 최근 30일
progress.streak_other: "{{count}}일 연속"
progress.studied: "학습한 날: {{number}}일"

paywall.title: 전체 과정 열기
paywall.levels: A1부터 C2까지 모든 단원
paywall.routes: 모든 언어를 원하는 조합으로
paywall.offline: 광고도 계정도 없이 오프라인으로
paywall.plan: 프리미엄 연간 구독
paywall.price: 연 {{price}}
paywall.trial_other: "{{count}}일 무료 체험 후 연 {{price}}"
paywall.renewal: 구독은 해지할 때까지 매년 갱신돼요. 결제를 원하지 않으면 구독 기간이나 체험 기간이 끝나기 최소 24시간 전에 스토어 계정에서 해지해 주세요.
paywall.unavailable: 가격 정보 없음
paywall.buy: 구매
paywall.restore: 구매 복원
paywall.manage: 구독 관리
paywall.nothing: 이용 중인 구독이 없어요
paywall.pending: 구매 승인을 기다리고 있어요. 스토어에서 확인되는 대로 프리미엄이 열려요.
paywall.failed: 스토어에서 요청을 처리하지 못했어요.
paywall.active: 프리미엄 이용 중
paywall.privacy: 개인정보 처리방침
paywall.terms: 이용약관

settings.title: 설정
settings.routes: 내 언어
settings.routes-note: 학습 기록은 언어 조합마다 따로 저장돼요.
settings.add-route: 언어 추가
settings.level: 시작 레벨
settings.theme: 테마
settings.theme.light: 라이트
settings.theme.dark: 다크
settings.theme.colourful: 컬러풀
settings.learning: 학습
settings.speaking: 말하기 연습
settings.readings: 단어 위에 발음 표시
settings.typing: 복습할 때 익숙한 문장은 직접 입력
settings.listening: 복습에 듣기 문제 포함
settings.tile-speech: 카드를 누르면 읽어 주기
settings.rate: 읽는 속도
settings.slower: 느리게
settings.faster: 빠르게
settings.data: 내 데이터
settings.reset: 학습 기록 초기화
settings.reset-ask: 이 언어 조합의 학습 기록을 초기화할까요?
settings.reset-note: 단원, 복습, 단어 기록이 지워지며 되돌릴 수 없어요.

objections.title: 맞다고 표시한 답
objections.note: 내보내지 않는 한 이 기기에만 저장돼요.
objections.export: 목록 내보내기
objections.clear: 목록 지우기

backup.export: 백업 내보내기
backup.import: 백업 가져오기
backup.anki: Anki용 문장 내보내기
backup.ask: 학습 기록을 이 백업으로 바꿀까요?
backup.made: "{{date}}에 저장됨"
backup.summary: "완료한 단원: {{units}}개 · 복습 항목: {{items}}개"
backup.warning: 이 기기의 학습 기록이 모두 바뀌어요. 백업에 프리미엄은 포함되지 않아요.
backup.confirm: 바꾸기
backup.done: 백업을 가져왔어요.
backup.cut-off: 백업이 불완전하거나 손상됐어요. 바뀐 내용은 없어요.
backup.foreign: 이 앱의 백업 파일이 아니에요. 바뀐 내용은 없어요.
backup.newer: 더 새로운 버전에서 만든 백업이에요. 먼저 앱을 업데이트해 주세요. 바뀐 내용은 없어요.
backup.too-large: 20 MB가 넘어서 백업 파일로 볼 수 없어요. 바뀐 내용은 없어요.
backup.failed: 파일을 열거나 저장하지 못했어요.

about.title: 앱 정보
about.version: 버전 {{version}}
about.privacy: 개인정보
about.privacy-text: 계정, 광고, 이용 분석이 없어요. 학습 기록과 녹음은 이 기기에만 남고 클라우드에 백업되지 않아요. 학습 기록을 옮기려면 설정에서 백업을 내보내세요.
about.course: 과정 제작 방식
about.course-text: 이 과정은 AI 언어 모델이 쓰고 검토했어요. 원어민 검토를 거치지 않아 오류가 있을 수 있어요.
about.checked: 언어별 검토 현황
about.reviews: "별도 모델의 검토: {{number}}회"
about.blind-solve: 다른 모델이 정답을 보지 않고 일부 문제를 풀어 봤어요.
about.spelled: 사전으로 철자를 검사했어요.
about.not-spelled: 믿을 만한 사전이 없어 철자를 검사하지 못했어요.
about.least-checked: "검토가 가장 적은 언어: {{languages}}"
about.licences: 라이선스
about.licences-text: 과정의 내용은 이 앱에서 직접 만들었어요. 앱에는 다음 오픈 소스를 사용했어요.

storage.save-failed: 학습 기록을 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.
storage.blocked: 이 브라우저가 저장을 막고 있어서 창을 닫으면 학습 기록이 사라져요.
storage.damaged: 학습 기록 일부가 손상됐어요
storage.damaged-text: 읽을 수 있는 기록으로 계속하거나 처음부터 다시 시작할 수 있어요. 지워진 내용은 없어요.
storage.keep: 남은 기록으로 계속
storage.reset-keep-route: 언어만 남기고 초기화
storage.reset-all: 모두 초기화
storage.newer: 더 새로운 버전의 앱에서 저장한 기록이에요. 계속하려면 앱을 업데이트해 주세요. 바뀐 내용은 없어요.

error.title: 문제가 생겼어요
error.text: 저장된 학습 기록은 안전해요.
error.not-found: 존재하지 않는 페이지예요.
error.pack: 이 언어를 불러오지 못했어요.
