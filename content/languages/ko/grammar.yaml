labels:
  DEFINITE: 특정한 대상
  INDEFINITE: 불특정 대상
  SINGULAR: 단수
  PLURAL: 복수
  DUAL: 쌍수
  MASCULINE: 남성
  FEMININE: 여성
  NEUTER: 중성
  COMMON_GENDER: 통성
  ANIMATE: 생물
  INANIMATE: 무생물
  NOUN_CLASS: 명사 부류
  CLASSIFIER: 세는 단위
  FIRST_PERSON: 1인칭
  SECOND_PERSON: 2인칭
  THIRD_PERSON: 3인칭
  INCLUSIVE: 듣는 사람 포함
  EXCLUSIVE: 듣는 사람 제외
  SUBJECT: 주어
  OBJECT: 목적어
  TOPIC: 주제
  FOCUS: 초점
  EMPHASIS: 강조
  CONTRAST: 대조
  NOMINATIVE: 주격
  ACCUSATIVE: 대격
  GENITIVE: 속격
  DATIVE: 여격
  INSTRUMENTAL: 도구격
  LOCATIVE: 처소격
  PREPOSITIONAL: 전치격
  ABLATIVE: 탈격
  VOCATIVE: 호격
  PARTITIVE: 부분격
  ERGATIVE: 능격
  OBLIQUE: 사격
  COMITATIVE: ~와 함께
  ABESSIVE: ~ 없이
  INESSIVE: ~ 안에
  ELATIVE: ~ 밖으로
  ILLATIVE: ~ 안으로
  ADESSIVE: ~ 위에, 곁에
  ALLATIVE: ~ 쪽으로
  SUPERESSIVE: ~ 위에
  SUBLATIVE: ~ 위로
  DELATIVE: ~에서부터, ~에 대해
  ESSIVE: ~로서
  TRANSLATIVE: ~로 바뀜
  TERMINATIVE: ~까지
  POSSESSIVE: 소유
  CONSTRUCT: 명사 연결형
  EZAFE: 연결 모음
  PRESENT: 현재
  PAST: 과거
  FUTURE: 미래
  PERFECT: 완료
  PAST_PERFECT: 과거 완료
  IMPERFECT: 미완료 과거
  AORIST: 단순 과거
  PROGRESSIVE: 진행
  HABITUAL: 습관
  PERFECTIVE: 완료상
  IMPERFECTIVE: 미완료상
  EXPERIENTIAL: 경험
  RESULTATIVE: 결과
  DURATIVE: 상태 지속
  CHANGE_OF_STATE: 상황 변화
  DIRECTIONAL: 방향
  INDICATIVE: 직설법
  SUBJUNCTIVE: 접속법
  CONDITIONAL: 조건법
  IMPERATIVE: 명령
  JUSSIVE: 지시법
  OPTATIVE: 소망
  VOLITIONAL: 의지
  NECESSITATIVE: 의무
  POTENTIAL: 가능
  EVIDENTIAL: 전언·추론
  PRESUMPTIVE: 추측
  INFINITIVE: 부정사
  SUPINE: 수피눔
  STEM: 어간
  PARTICIPLE: 분사
  GERUND: 동명사
  CONVERB: 연결형
  VERBAL_NOUN: 동작 명사
  ATTRIBUTIVE: 관형형
  ADVERBIAL: 부사형
  PASSIVE: 수동
  CAUSATIVE: 사역
  REFLEXIVE: 재귀
  RECIPROCAL: 서로
  APPLICATIVE: 남에게 해 줌
  ACTOR_VOICE: 행위자 초점
  OBJECT_VOICE: 대상 초점
  LOCATIVE_VOICE: 도달점 초점
  COMPARATIVE: 비교급
  SUPERLATIVE: 최상급
  FAMILIAR: 친근한 말
  POLITE: 공손한 말
  HONORIFIC: 높임말
  HUMBLE: 겸양어
  SOFTENER: 완곡 표현
  QUESTION: 의문
  RELATIVE: 관계사
  LINKER: 연결어
  QUOTATIVE: 인용
  NOMINALIZER: 명사화
  NEGATIVE: 부정
  AUXILIARY: 조동사
  COPULA: ~이다
  PLACEHOLDER: 자리 채우는 말
  IMPERSONAL: 비인칭
  PARTICLE: 불변화사
  PART: 나머지 부분
notes:
  subject-first: 주어는 보통 절의 맨 앞에 와서 누구 또는 무엇에 대한 말인지 바로 알려 줍니다.
  subject-before-verb: 주어는 동사 앞에 옵니다. 누가 하는지를 먼저, 무엇을 하는지를 나중에 말합니다.
  subject-after-verb-second: 다른 말이 문장 맨 앞에 오면 동사는 둘째 자리를 지키고 주어가 그 뒤로 갑니다.
  subject-after-verb: 동사를 먼저 말하고, 누구 또는 무엇인지 밝히는 주어가 뒤따릅니다.
  subject-after-verb-in-question: 의문문에서는 주어가 동사 뒤로 갑니다. 조동사가 있으면 조동사 뒤에 옵니다.
  subject-before-complement: 사람이나 사물을 먼저 말하고, 그것이 무엇인지 또는 어떤지를 이어서 말합니다.
  subject-after-complement: 설명하는 말이 먼저 오고, 그 대상인 사람이나 사물이 뒤따릅니다.
  new-subject-last: 듣는 사람에게 새로운 정보인 주어는 맨 끝에 둡니다.
  existing-thing-after-verb: 무엇이 있다고 할 때는 동사를 먼저 말하고 그 대상을 뒤에 말합니다.
  placeholder-subject: 동사 옆에서 주어 자리만 채우는 말이 $1입니다. 실제로 가리키는 대상은 없습니다.
  verb-after-subject: 동사는 주어 뒤에 옵니다. 누구인지 말한 다음 무엇을 하는지, 어떤지를 말합니다.
  verb-second: 주절에서는 맨 앞에 무엇이 오든 동사가 둘째 자리에 옵니다.
  verb-last: 동사는 절의 맨 끝에 옵니다. ‘누가, 무엇을, 어디서, 언제’는 모두 그 앞에 옵니다.
  verb-last-after: $1 뒤에서는 동사가 절의 맨 끝으로 갑니다.
  verb-last-in-subclause: 종속절에서는 동사가 맨 끝으로 갑니다.
  verb-first: 동사가 보통 절의 맨 앞에 옵니다. 무슨 일인지를 먼저, 누구의 일인지를 나중에 말합니다.
  verb-first-no-subject: 여기서는 주어를 말하지 않으므로 바로 동사로 시작할 수 있습니다.
  verb-first-after-clause: 앞의 절이 첫째 자리를 차지하므로 주절의 동사가 바로 그 뒤에 옵니다.
  verb-first-in-question: 동사로 시작하면 예, 아니요로 답하는 질문이 됩니다.
  verb-first-in-command: 명령문은 동사로 시작해 무엇을 해야 하는지 바로 알려 줍니다.
  verb-after-question-word: 의문사가 맨 앞에 오고 동사가 바로 뒤따릅니다.
  verb-after-opener: 맨 앞의 말이 출발점이 되고, 무슨 일이 일어나는지 알리는 동사가 뒤따릅니다.
  verb-after-linker: 연결어가 절을 열고, 동사는 평서문에서처럼 그 뒤에 옵니다.
  verb-before-object: 동사가 먼저 오고, 그 뜻을 채워 주는 말이 뒤에 옵니다.
  verb-after-object: 동사의 뜻을 채워 주는 말이 먼저 오고, 동사는 그 뒤에 옵니다.
  verb-before-clause: 동사가 먼저 오고, 그 내용을 채워 주는 절이 이어집니다.
  verb-before-new-subject: 새로운 사람이나 사물을 소개할 때는 동사를 먼저 말합니다.
  verb-before-subject-after: 절의 첫머리에 $1 같은 말이 오면 동사가 주어 앞으로 갑니다.
  verb-first-in-condition: 동사를 맨 앞에 두면 연결어 없이도 조건을 나타낼 수 있습니다.
  verb-after-experiencer: 느끼거나 필요로 하거나 가진 사람이 먼저 오고 동사가 뒤따릅니다.
  second-verb-last: 동사의 첫 부분만 앞쪽에 오고 나머지는 절의 맨 끝으로 갑니다.
  second-verb-follows: 첫 동사가 앞에 오고, 그 뜻을 채워 주는 부분이 뒤따릅니다.
  helper-before-verb: 조동사는 동작을 나타내는 본동사 앞에 옵니다.
  helper-after-verb: 동작을 먼저 말하고, 조동사가 뒤에서 시간, 능력, 필요, 태도의 뜻을 더합니다.
  main-verb-before-helper: 동작을 나타내는 본동사가 조동사 앞에 옵니다.
  verbs-together: 동사의 각 부분이 나란히 놓여 한 덩어리로 쓰입니다.
  verbs-in-time-order: 동사가 이어질 때는 일이 일어나는 순서대로 말합니다.
  result-after-verb: 동작이 먼저 오고, 그 결과나 방향을 나타내는 말이 뒤따릅니다.
  object-after-verb: 목적어는 동사 뒤에 옵니다. 동작을 먼저, 그 대상을 나중에 말합니다.
  object-before-verb: 목적어는 동사 앞에 옵니다. 대상을 먼저, 동작을 나중에 말합니다.
  object-between-verbs: 동사의 두 부분이 틀을 이루고 목적어는 그 사이에 들어갑니다.
  object-after-subject: 보통 행동하는 쪽을 먼저, 그 대상을 나중에 말합니다.
  object-after-receiver: 받는 사람을 먼저, 받는 것을 나중에 말합니다.
  object-before-receiver: 주는 것을 먼저, 받는 쪽을 나중에 말합니다.
  object-before-verb-with: 목적어를 동사 앞으로 끌어오는 말이 $1입니다. 뒤의 동사가 그것을 어떻게 하는지 나타냅니다.
  receiver-before-object: 받는 사람을 먼저 말하고, 주거나 보여 주거나 알려 주는 것을 뒤에 말합니다.
  receiver-after-object: 물건을 먼저, 그것을 받는 사람을 나중에 말합니다.
  receiver-after-verb: 동작이 향하는 상대는 동사 뒤에 옵니다.
  receiver-before-verb: 동작이 향하는 상대는 동사 앞에 옵니다.
  pronoun-before-verb: 명사라면 동사 뒤에 올 때에도 강세 없는 짧은 대명사는 동사 앞에 옵니다.
  pronoun-attached-after-verb: 이 동사 형태에서는 짧은 대명사가 동사 뒤에 붙습니다.
  pronoun-early: 짧은 대명사는 이미 아는 것을 가리키므로 새로운 정보보다 앞에 옵니다.
  clitic-second: 강세 없는 짧은 말은 맨 앞에 올 수 없어 절의 첫 단어나 첫 구 바로 뒤에 옵니다.
  clitic-cluster: 강세 없는 짧은 말들은 앞말에 기대어 정해진 순서로 놓입니다.
  complement-after-verb: 무엇인지, 무엇이 되는지를 나타내는 말은 동사 뒤에 옵니다.
  complement-before-verb: 무엇인지, 무엇이 되는지를 나타내는 말은 동사 앞에 옵니다.
  complement-after-subject: 설명하는 말은 그 대상인 사람이나 사물 뒤에 옵니다.
  complement-first: 설명하는 말이 가장 하고 싶은 말이어서 절의 맨 앞에 옵니다.
  complement-after-object: 목적어를 먼저 말하고, 그것이 무엇인지, 무엇이 되는지, 뭐라고 불리는지를 이어서 말합니다.
  topic-first: 무엇에 대한 이야기인지 먼저 밝히고 그에 대해 말합니다.
  topic-before-comment: 배경을 나타내는 말이 먼저 나와도 주제는 그에 대한 설명보다 앞에 옵니다.
  subject-after-topic: 주제가 범위를 정하고, 주어가 그 안에서 누구 또는 무엇인지를 밝힙니다.
  focus-before-verb: 동사 바로 앞자리에는 새롭거나 가장 중요한 정보가 옵니다.
  verb-after-focus: 동사는 가장 강조되는 말 바로 뒤에 옵니다.
  focus-last: 이미 아는 내용은 앞에, 새롭거나 중요한 내용은 맨 끝에 둡니다.
  emphasis-first: 어떤 말을 맨 앞으로 옮기면 강조하거나 다른 것과 대조하는 뜻이 됩니다.
  experiencer-first: 느끼거나 필요로 하거나 가진 사람은 문법상 주어가 아니어도 맨 앞에 옵니다.
  experiencer-before-verb: 당사자를 먼저 말하고 느낌, 필요, 소유를 나타내는 말을 뒤에 둡니다.
  experiencer-after-verb: 느낌, 필요, 상태를 먼저 말하고 그 당사자를 뒤에 말합니다.
  thing-after-experiencer: 사람을 먼저 말하고, 그 사람에게 있거나 좋거나 필요한 것을 뒤에 말합니다.
  doer-after-verb: 문장의 중심이 다른 것일 때에도 행동하는 쪽은 동사 뒤에 옵니다.
  doer-before-verb: 행동하는 쪽은 문법상 주어가 아니어도 동사 앞에 옵니다.
  time-first: 시간 표현은 절의 맨 앞에 와서 뒤에 나올 내용의 배경이 될 수 있습니다.
  time-before-verb: 시간을 먼저 밝히고 무슨 일이 있는지, 어떤 상태인지를 말합니다.
  time-after-verb: 시간 표현은 배경으로 앞세울 때가 아니면 동사 뒤에 옵니다.
  time-after-subject: 시간 표현은 문장의 중심인 사람이나 사물 바로 뒤에 옵니다.
  time-before-place: 시간과 장소를 함께 말할 때는 보통 시간이 먼저 옵니다.
  frequency-before-verb: 빈도나 ‘이미’, ‘아직’을 나타내는 짧은 말은 본동사 앞에 옵니다.
  frequency-after-verb: 빈도나 ‘이미’, ‘아직’을 나타내는 짧은 말은 시제를 나타내는 동사 뒤에 옵니다.
  duration-after-verb: 기간이나 횟수는 동사 뒤에 말합니다.
  place-first: 장소는 절의 맨 앞에 와서 그곳에 있는 것이나 일어나는 일의 배경이 될 수 있습니다.
  place-after-verb: 동사를 먼저 말하고 장소, 목적지, 출발점을 뒤에 말합니다.
  place-before-verb: 장소, 목적지, 출발점은 동사 앞에 말합니다.
  place-before-time: 보통 장소가 시간보다 먼저 옵니다. 어디인지 말한 다음 언제인지 말합니다.
  place-after-subject: 사람이나 사물을 먼저 말하고 어디인지를 말합니다.
  destination-after-verb: 도달하는 곳은 동작의 결과이므로 동사 뒤에 옵니다.
  manner-after-verb: 동작을 먼저 말하고 ‘어떻게, 왜, 얼마나, 누구와’를 덧붙입니다.
  manner-before-verb: ‘어떻게, 왜, 얼마나, 누구와’에 해당하는 말은 동사 앞에 옵니다.
  manner-after-object: 동사와 목적어는 붙여 두고, 상황을 나타내는 말은 그 뒤에 둡니다.
  manner-after-subject: 동사가 생략되어 방식을 나타내는 말이 주어 바로 뒤에 옵니다.
  manner-first: 원인이나 상황은 절의 맨 앞에 와서 뒤에 나올 내용의 배경이 될 수 있습니다.
  detail-before-description: 정도나 범위를 나타내는 말은 설명하는 말 앞에 옵니다.
  detail-after-description: 설명하는 말을 먼저 하고 그 정도나 범위를 뒤에 덧붙입니다.
  detail-between-verbs: 동작의 세부 내용은 동사의 두 부분 사이에 들어갑니다.
  coverb-before-verb: $1 부분은 배경을 깔아 주므로 중심 동작이나 설명보다 앞에 옵니다.
  standard-before-adjective: 비교 대상을 먼저, 비교하는 성질을 나중에 말합니다.
  standard-after-adjective: 성질을 먼저, 비교 대상을 나중에 말합니다.
  comparison-first: 두 가지가 함께 변할 때는 앞뒤 절 모두 더함이나 덜함을 나타내는 말로 시작합니다.
  long-phrase-last: 긴 구나 덧붙이는 말은 문장의 뼈대가 끊기지 않게 맨 끝에 둘 수 있습니다.
  question-word-first: 의문사는 절의 맨 앞에 와서 무엇을 묻는지 바로 알려 줍니다.
  question-word-in-place: 의문사는 앞으로 옮기지 않고 답이 들어갈 자리에 그대로 둡니다.
  question-word-before-verb: 의문사는 가장 강조되는 자리인 동사 바로 앞에 옵니다.
  question-particle-first: 절의 맨 앞에서 질문을 만드는 말이 $1입니다.
  question-particle-last: 맨 끝에서 질문을 만드는 말이 $1입니다. 나머지 어순은 그대로입니다.
  question-particle-after-focus: 질문을 만드는 말은 $1입니다. 묻고 싶은 말 바로 뒤에 둡니다.
  negation-before-verb: 부정어는 부정하는 동사 앞에 옵니다.
  negation-after-verb: 부정어는 시제를 나타내는 동사 뒤에 옵니다.
  negation-before-verb-in-subclause: 종속절에서는 부정어가 동사 앞에 옵니다.
  negation-before-denied: 부정어는 부정하려는 부분 바로 앞에 옵니다.
  negation-after-denied: 대상이나 성질을 먼저 말하고 그 뒤에 부정어를 붙입니다.
  negation-first: 부정어가 절의 맨 앞에 와서 뒤의 내용을 부정합니다.
  negation-last: 부정어가 맨 끝에 와서 앞의 내용을 부정합니다.
  verb-after-negation: 부정어가 먼저 오고 부정되는 동사가 뒤따릅니다.
  adverb-before-verb: 뜻을 한정하거나 어감을 더하는 짧은 말은 동작이나 설명 앞에 옵니다.
  adverb-after-verb: 뜻을 한정하거나 어감을 더하는 짧은 말은 시제를 나타내는 동사 뒤에 옵니다.
  comment-first: 문장 전체에 대한 말하는 사람의 생각을 나타내는 말은 맨 앞에 올 수 있습니다.
  particle-first: 절의 맨 앞에서 어떤 내용이 이어질지 알려 주는 말이 $1입니다.
  particle-second: $1 같은 말은 절의 맨 앞에 올 수 없어 첫 단어나 첫 구 뒤에 옵니다.
  particle-last: 맨 끝에서 앞의 내용 전체에 어감을 더하는 말이 $1입니다.
  particle-before-focus: $1의 자리는 강조하려는 말 바로 앞입니다. 자리를 옮기면 뜻이 달라집니다.
  particle-after-focus: $1의 자리는 강조하려는 말 바로 뒤입니다. 자리를 옮기면 뜻이 달라집니다.
  marker-before-verb: 동사 앞에서 동작의 시점이나 진행 정도를 나타내는 말이 $1입니다.
  marker-after-verb: 동사 뒤에서 동작이 끝났는지, 진행 중인지, 앞으로 있을지를 나타내는 말이 $1입니다.
  response-first: 인사, 반응, 짧은 대답은 뒤의 문장과 따로 맨 앞에 옵니다.
  address-first: 상대를 먼저 부르면 주의를 끌 수 있습니다. 부르는 말은 문장과 따로 놓입니다.
  address-last: 할 말을 다 한 뒤 맨 끝에 상대의 이름을 덧붙일 수 있습니다.
  courtesy-before-verb: 공손함을 나타내는 말이 동사 앞에 와서 부탁을 부드럽게 합니다.
  courtesy-last: 맨 끝에 공손한 말을 붙이면 문장 전체가 정중해집니다.
  tag-last: 끝에 짧은 질문을 덧붙여 상대의 동의를 구합니다.
  aside-after-phrase: 삽입한 말은 그 대상이 되는 말 뒤에 옵니다. 빼도 문장은 완전합니다.
  fragment-alone: 짧은 대답이나 감탄은 완전한 문장이 아니어도 됩니다. 나머지는 상황으로 알 수 있습니다.
  linker-first: 연결어는 절의 맨 앞에 와서 나머지 부분과의 관계를 나타냅니다.
  linker-last: 연결어는 절의 맨 끝에 와서 그 절 전체를 나머지 부분과 이어 줍니다.
  linker-between-clauses: 대등한 두 문장 사이에서 둘을 이어 주는 말입니다. 각 문장의 어순은 그대로입니다.
  linker-opens-sentence: 맨 앞의 연결어가 이 문장을 앞서 한 말과 이어 줍니다.
  linker-after-subject: 이 연결어는 절 안에서 이야기의 대상인 사람이나 사물 뒤에 옵니다.
  linker-after-verb: 이 연결어는 절의 맨 앞이 아니라 동사 뒤에 옵니다.
  linker-before-verb: 이 연결어는 이어지는 동작이나 설명 앞에 옵니다.
  linker-takes-first-place: 절의 첫째 자리를 차지하는 말이 $1입니다. 그래서 동사가 바로 뒤에 옵니다.
  correlative-opens-main: 앞 절을 받아 그에 따른 내용을 이끄는 말이 $1입니다.
  relative-word-first: 앞의 명사를 받는 말은 어떤 역할을 하든 꾸미는 절의 맨 앞에 옵니다.
  opener-first: 어떤 역할을 하든 $1의 자리는 절의 맨 앞입니다. 딸린 말도 함께 앞으로 옵니다.
  relative-after-noun: 사람이나 사물을 먼저 말하고, 그것을 꾸미는 절을 뒤에 붙입니다.
  relative-before-noun: 꾸미는 절 전체가 먼저 오고 꾸밈을 받는 명사가 뒤따릅니다.
  clause-before-main: 배경을 나타내는 절이 먼저 오고 중심 내용이 이어집니다.
  clause-after-main: 중심 내용이 먼저 오고, 이 절이 뒤에서 그것을 설명하거나 보충합니다.
  content-before-verb: 말하거나 생각하거나 바라는 내용이 먼저 오고, 그것을 전하는 동사가 뒤따릅니다.
  content-after-verb: 말하거나 생각하거나 바라는 내용은 그것을 이끄는 동사 뒤에 옵니다.
  quotative-after-quote: 닫는 따옴표처럼 인용한 말이나 생각을 맺어 주는 말이 $1입니다.
  converb-before-main: 이 동사는 연결형으로 절을 맺어 중심 동작이 뒤에 나온다는 것을 알립니다.
  infinitive-last: 부정사는 딸린 말이 모두 나온 뒤 그 구의 맨 끝에 옵니다.
  infinitive-first: 이 동사 형태는 주어가 따로 필요 없습니다. 구의 맨 앞에 오고 세부 내용이 뒤따릅니다.
  reporting-verb-after-quote: 인용한 말 뒤에서는 ‘말하다’ 같은 동사가 말한 사람보다 앞에 옵니다.
  subject-after-particle: $1 바로 뒤에는 동사가 올 수 없습니다. 명사나 붙여 쓰는 대명사로 주어를 먼저 말합니다.
  adjective-before-noun: 꾸미는 말은 명사 앞에 옵니다.
  adjective-after-noun: 명사가 먼저 오고 꾸미는 말이 뒤따릅니다.
  word-before-noun: $1의 자리는 해당 명사 앞입니다.
  word-after-noun: $1의 자리는 해당 명사 뒤입니다.
  word-before-word: 함께 쓸 때는 $1, $2 순서로 말합니다.
  owner-before-thing: 소유자를 먼저, 소유물을 나중에 말합니다.
  owner-after-thing: 사물을 먼저 말하고 누구의 것인지를 뒤에 말합니다.
  definite-known: 듣는 사람도 어느 대상인지 안다는 것을 나타내는 말이 $1입니다.
  indefinite-new: 듣는 사람이 아직 모르는 대상을 꺼낼 때 쓰는 말이 $1입니다.
  definite-ending: 이미 아는 특정한 대상이라는 것을 별도의 단어가 아니라 어미로 나타냅니다.
  definite-for-general: 어떤 종류 전체나 일반적인 개념을 뜻하는 명사는 한정형으로 씁니다.
  definite-repeated: 명사가 한정형이면 꾸미는 말에도 한정 표시를 합니다.
  no-article: 특정한 사물이 아니라 역할, 물질, 종류를 나타내는 명사에는 관사를 붙이지 않습니다.
  partitive-amount: 전체가 아니라 정해지지 않은 얼마간의 양을 나타내는 말이 $1입니다.
  article-agrees: 관사는 명사에 맞춰 형태가 바뀝니다.
  adjective-agrees: 형용사는 설명하는 사람이나 사물에 맞춰 형태가 바뀝니다.
  adjective-ending-after: 형용사의 어미는 앞에 오는 말에 따라 달라집니다. 여기서는 $1입니다.
  adjective-is-verb: 형용사가 그대로 서술어가 되므로 ‘이다’에 해당하는 동사가 필요 없습니다.
  word-agrees-with: $1의 형태는 $2에 따라 정해지고, 그 말이 바뀌면 함께 바뀝니다.
  noun-gender: $1의 성은 $2입니다. 함께 쓰는 말도 여기에 맞춰야 합니다.
  noun-class-agrees: 명사 $1에는 정해진 부류가 있고, 이 명사와 관련된 말에 그 부류의 표지가 붙습니다.
  things-plural-as-singular: 사람이 아닌 사물의 복수에는 호응하는 말을 단수로 씁니다.
  plural-form: 둘 이상을 뜻하므로 복수형을 씁니다.
  plural-with: 둘 이상임을 나타내는 말이 $1입니다.
  word-never-changes: 이렇게 쓸 때 $1의 형태는 다른 말에 따라 바뀌지 않습니다.
  doubling: 같은 말을 두 번 하면 다양함이나 반복을 나타내거나 뜻을 세게 또는 가볍게 할 수 있습니다.
  singular-after-number: 수나 양을 나타내는 말이 이미 있으므로 명사는 단수로 둡니다.
  number-takes-form: $1에 딸려 세거나 재는 대상은 $2 형태로 씁니다.
  dual-for-two: 정확히 둘인 사람이나 사물에는 복수와 다른 형태가 따로 있습니다.
  classifier-needed: 무엇을 세거나 가리킬 때는 $1 같은 단위를 붙입니다.
  classifier-for-noun: 사물마다 세는 단위가 다릅니다. $2에 쓰는 단위는 $1입니다.
  preposition-takes-case: $1 뒤의 명사와 거기에 딸린 말은 $2 형태로 씁니다.
  postposition-takes-case: $1의 자리는 명사 뒤이고, 그 명사는 $2 형태로 씁니다.
  verb-takes-case: $1의 대상이 되는 사람이나 사물은 $2 형태로 씁니다. 함께 익혀 두세요.
  subject-case: 주어는 $1 형태로 쓰므로 어디에 있어도 역할을 알 수 있습니다.
  object-case: 동작의 대상이 되는 사람이나 사물은 $1 형태로 씁니다.
  receiver-case: 무엇을 주거나 보여 주거나 말해 주는 상대는 $1 형태로 씁니다.
  owner-case: 소유자는 $1 형태로 씁니다.
  experiencer-case: 느끼거나 필요로 하거나 가진 사람은 $1 형태로 씁니다.
  complement-case: 이 동사와 함께 무엇인지, 무엇이 되는지를 말할 때는 $1 형태를 씁니다.
  location-case: 어디에 있는지, 어디서 일어나는지를 말할 때는 $1 형태를 씁니다.
  destination-case: 어디로 가는지를 말할 때는 $1 형태를 씁니다.
  source-case: 어디서 시작하거나 오는지를 말할 때는 $1 형태를 씁니다.
  means-case: 도구, 교통수단, 함께하는 사람은 $1 형태로 씁니다.
  time-case: 이런 시간 표현은 $1 형태로 씁니다.
  negation-case: 부정문에서 없거나 부정되는 대상은 $1 형태로 씁니다.
  address-form: 사람을 부를 때는 이름이나 호칭이 특별한 형태로 바뀝니다.
  specific-object-marked: 목적어가 특정한 것이면 표지를 붙이고, 아무것이나 상관없으면 붙이지 않습니다.
  animate-object: 목적어가 사람이나 동물이면 사물일 때와 다르게 표시합니다.
  whole-or-partial-object: 동작이 대상 전체에 미치는지, 일부에 그치거나 끝나지 않았는지를 목적어의 형태로 나타냅니다.
  ergative-doer: 이런 동사로 완료된 동작을 말할 때는 행동하는 쪽에 특별한 표지가 붙습니다.
  topic-marker: 문장의 주제를 표시하는 말이 $1입니다. 나머지는 그 주제에 대한 설명입니다.
  subject-marker: 행동하거나 존재하거나 설명되는 쪽, 곧 주어를 표시하는 말이 $1입니다.
  object-marker: 동작의 대상, 곧 목적어를 표시하는 말이 $1입니다.
  receiver-marker: 무엇을 주거나 해 주는 상대를 표시하는 말이 $1입니다.
  place-marker: 사람이나 사물이 있는 곳을 표시하는 말이 $1입니다.
  action-place-marker: 그저 있는 곳이 아니라 동작이 일어나는 곳을 표시하는 말이 $1입니다.
  destination-marker: 이동의 목적지를 표시하는 말이 $1입니다.
  source-marker: 출발점이나 출처를 표시하는 말이 $1입니다.
  time-marker: 일이 일어나는 때를 표시하는 말이 $1입니다.
  means-marker: 도구, 교통수단, 방법을 표시하는 말이 $1입니다.
  position-noun: 명사와 함께 쓰여 정확한 위치를 나타내는 말이 $1입니다.
  modifier-linker: 꾸미는 말과 꾸밈을 받는 말을 이어 주는 말이 $1입니다.
  possession-with: 소유자와 소유물을 이어 주는 말이 $1입니다.
  possessive-ending: 소유물에 붙는 어미가 누구의 것인지를 나타냅니다.
  possessive-agrees: 소유를 나타내는 말은 소유물에 맞춰 형태가 바뀝니다.
  own-possessive: 소유자가 그 절의 주어일 때 쓰는 말은 $1입니다.
  ezafe-link: 명사에 붙는 연결 모음이 뒤에 오는 꾸미는 말이나 소유자를 이어 줍니다.
  construct-state: 두 명사가 소유물, 소유자 순서로 이어집니다. 관사는 마지막 명사에만 붙을 수 있습니다.
  pronoun-in-word: 여기서는 대명사가 따로 쓰이지 않고 다른 단어 안에 들어 있습니다.
  pronoun-repeats-noun: 문장의 다른 곳에 나온 대상을 한 번 더 가리키는 말이 $1입니다. 이 구문에서는 둘 다 씁니다.
  reflexive-verb: 이 뜻일 때 동사와 함께 쓰는 말이 $1입니다. 주어 자신을 가리킵니다.
  inclusive-we: 둘 다 ‘우리’지만 $1에는 듣는 사람이 들어가고 $2에는 들어가지 않습니다.
  verb-agrees: 동사는 주어에 맞춰 형태가 바뀝니다.
  verb-agrees-gender: 이 동사 형태는 주어의 성도 나타냅니다.
  verb-agrees-with-object: 이 구문에서 동사는 행동하는 쪽이 아니라 그 대상에 맞춥니다.
  verb-form-after: $1 뒤의 동사는 $2 형태로 씁니다.
  verb-form-before: $1 앞의 동사는 $2 형태로 씁니다.
  plain-verb-with: $1에 딸린 동사는 아무것도 붙이지 않은 원형으로 씁니다.
  one-verb-changes: 여러 동사 중 하나만 인칭과 시제를 나타내고 나머지는 형태가 바뀌지 않습니다.
  verb-linker: 동사를 그것이 딸린 말에 이어 주는 말이 $1입니다.
  auxiliary-forms-tense: 본동사와 함께 $2 형태를 만드는 조동사가 $1입니다.
  auxiliary-choice: 과거를 만들 때 쓰는 조동사는 동사마다 정해져 있습니다. $1에 쓰는 것은 $2입니다.
  helper-carries-tense: 의문문과 부정문에 필요한 조동사가 $1입니다. 본동사 대신 시제를 나타냅니다.
  negative-verb: 동사 역할과 부정을 한꺼번에 하는 부정 동사가 $1입니다.
  negative-in-verb: 부정의 뜻이 동사 안에 들어 있어 부정어가 따로 필요 없습니다.
  negative-concord: $1만으로는 부정이 되지 않습니다. 동사도 부정형이어야 합니다.
  single-negative: $1만으로 이미 부정문이 되므로 부정어를 또 쓰지 않습니다.
  split-verb: $1 동사는 두 부분으로 되어 있고, 문장에서 서로 떨어질 수 있습니다.
  light-verb: 다른 말과 합쳐져 하나의 동사를 이루는 말이 $1입니다. 실제 뜻은 함께 쓰는 말에 있습니다.
  compound-verb-nuance: 다른 동사 뒤에서는 $1의 본래 뜻이 사라지고 완료, 방향, 누구를 위한 일인지를 나타냅니다.
  perfective-for-whole: 이 동사 형태는 동작을 완결된 하나의 일로 나타냅니다.
  imperfective-for-ongoing: 이 동사 형태는 끝을 따지지 않고 동작이 진행되거나 반복됨을 나타냅니다.
  perfect-for-result: 이 형태는 이미 일어났고 지금도 영향이 있는 일을 나타냅니다.
  present-for-habit: 이 동사 형태는 늘 하는 일이나 일반적인 사실을 나타냅니다.
  present-for-future: 문장의 다른 부분에서 때가 분명하면 현재형으로 미래를 나타냅니다.
  present-for-continuing: 전에 시작해 지금도 계속되는 일은 현재형으로 씁니다.
  perfect-for-continuing: 전에 시작해 지금도 계속되는 일은 현재형이 아니라 완료형으로 씁니다.
  tense-matches-time: 동사의 시제는 문장의 다른 부분이 나타내는 때와 맞아야 합니다.
  new-situation: 상황이 바뀌어 전과 달라졌음을 나타내는 말이 $1입니다.
  lasting-state: 동작이 끝난 뒤 그 상태가 이어짐을 나타내는 말이 $1입니다.
  subjunctive-for-unreal: 사실이 아니라 바람, 의심, 상상을 말할 때는 동사를 특별한 형태로 씁니다.
  hearsay-form: 이 동사 형태는 직접 본 것이 아니라 들었거나 짐작한 일임을 나타냅니다.
  linking-verb-form: $1 형태는 이 동작을 다음 동사에 이어 줍니다. 시제는 뒤의 동사가 나타냅니다.
  motion-verb-kind: 이동 동사는 이동 방법에 따라, 한 번인지 여러 번인지에 따라 다릅니다. 여기에 맞는 것은 $1입니다.
  actor-voice: 이 동사 형태는 행동하는 쪽을 문장의 중심으로 삼습니다.
  object-voice: 이 동사 형태는 동작의 대상을 문장의 중심으로 삼습니다.
  transitive-pair: 저절로 일어나는 일에 쓰는 말은 $1, 누가 그렇게 만드는 일에 쓰는 말은 $2입니다.
  be-for-identity: 누구인지, 무엇인지를 말할 때 쓰는 말이 $1입니다.
  be-for-state: 무엇인지가 아니라 어떤 상태인지, 어디에 있는지를 말할 때 쓰는 말이 $1입니다.
  animate-or-thing: 살아 있는 것에 쓰는 말은 $1, 사물에 쓰는 말은 $2입니다.
  vowel-harmony: 어미나 조사의 모음은 앞의 모음에 맞춰 바뀝니다.
  form-by-next-sound: 다음 단어의 첫소리에 맞춰 $1 형태를 씁니다.
  form-by-previous-sound: 앞말의 끝소리에 맞춰 $1 형태를 씁니다.
  stem-changes: $1의 경우 어미뿐 아니라 어간도 바뀌므로 형태를 하나씩 익혀 두세요.
  contraction: $1, $2 두 말이 만나면 한 단어로 합쳐집니다.
  polite-you: 낯선 사람이나 윗사람처럼 상대를 높여 가리키는 말이 $1입니다.
  polite-ending: 뜻은 그대로 두고 듣는 사람에게 공손함을 나타내는 말이 $1입니다.
  honorific-form: 이야기의 대상이 되는 사람을 높이는 말이 $1입니다. 자신에게는 쓰지 않습니다.
  humble-form: 자기 쪽을 낮추어 상대를 높이는 말이 $1입니다.
  kin-term-as-pronoun: 사람은 나이와 관계에 맞는 호칭으로 부릅니다. 여기서는 $1입니다.
  subject-in-verb: 동사 형태로 누구인지 알 수 있으므로 주어 대명사는 강조할 때만 씁니다.
  left-unsaid: 상황으로 알 수 있는 사람이나 사물은 말하지 않습니다.
  no-verb-be: 여기서는 ‘이다’에 해당하는 동사가 필요 없습니다. 두 부분을 나란히 놓으면 문장이 됩니다.
  time-from-context: 동사는 때에 따라 바뀌지 않습니다. 언제인지는 시간 표현이나 상황으로 압니다.
  impersonal-no-subject: 행동하는 사람 없이 상황만 나타내는 문장이라 주어가 없습니다.
  no-linker-needed: 절을 나란히 놓기만 합니다. 관계는 순서와 뜻으로 알 수 있습니다.
  verb-singular-before-subject: 주어 앞에 오는 동사는 주어가 여럿이어도 단수로 쓰고 성만 맞춥니다.
  number-opposite-gender: 3부터 10까지의 수는 남성 명사와 쓸 때 여성 어미를 붙이고 여성 명사와 쓸 때는 뗍니다.
  subjunctive-for-future: $1 뒤에서 아직 일어나지 않은 일은 보통의 현재형이나 미래형이 아니라 접속법으로 씁니다.
  form-of-word: $1에는 이럴 때 쓰는 형태가 따로 있습니다. 바로 $2입니다.
  person-ending-on: 여기서는 인칭을 나타내는 어미가 $1에 붙습니다.
  subject-as-owner: 이런 절에서는 주어를 소유자처럼 표시하고 동사에 그에 맞는 소유 어미를 붙입니다.
  neutral-degree-word: 형용사만 쓰면 비교하는 느낌이 듭니다. 이를 평범한 서술로 만드는 말이 $1입니다. 꼭 ‘매우’라는 뜻은 아닙니다.
  sums-up-before-verb: 앞에 나온 사람, 사물, 경우를 모두 아우르는 말이 $1입니다. 동사 앞에 옵니다.
  result-reachable: 동작과 결과 사이에서 그 결과에 이를 수 있는지를 나타내는 말이 $1입니다.
  word-needed: 이 구문은 $1 없이는 완성되지 않습니다.
  word-not-needed: 다른 말만으로 충분하므로 $1 없이 말해야 합니다.
  fixed-pair: $1, $2 두 말은 짝을 이룹니다. 하나를 쓰면 다른 하나도 필요합니다.
  fixed-expression: $1 표현은 굳어진 말입니다. 단어나 순서를 바꾸지 말고 통째로 익혀 두세요.
  verb-takes-preposition: $1의 대상을 이어 주는 말은 $2입니다. 함께 익혀 두세요.
  verb-takes-direct-object: $1의 목적어는 사이에 이어 주는 말 없이 바로 씁니다.
  word-for-this-sense: 이 뜻에 맞는 말은 $1입니다. 비슷한 $2 표현은 다른 상황에 씁니다.
  form-needed: 이 구문에는 $1 형태가 필요합니다.
  form-matches-speaker: 이 말은 성별 등 말하는 사람이 누구인지에 따라 달라집니다.
  form-matches-listener: 상대의 성별, 수, 친한 정도에 맞는 형태를 써야 합니다.
  negation-with: 이런 문장을 부정문으로 만드는 말이 $1입니다.
  negation-around-verb: 부정 표현이 두 부분으로 나뉩니다. 동사 앞에 오는 것이 $1, 뒤에 오는 것이 $2입니다.
  question-with: 평서문에 더해 예, 아니요로 답하는 질문을 만드는 말이 $1입니다.
  question-by-intonation: 평서문 어순 그대로 질문할 수 있습니다. 억양이나 물음표로만 구별합니다.
  question-by-alternatives: $1처럼 긍정과 부정을 나란히 놓아 묻습니다.
  have-with: 소유를 나타내는 말이 $1입니다. 가진 사람이 주어, 가진 것이 목적어가 됩니다.
  have-as-existence: 소유는 누구에게 무엇이 있다는 식으로 나타냅니다. 이때 쓰는 말이 $1입니다.
  existence-with: 무엇이 존재하거나 어디에 있음을 나타내는 말이 $1입니다.
  absence-with: 무엇이 없거나 가지고 있지 않음을 나타내는 말이 $1입니다.
  like-with: $1 구문에서는 좋아하는 사람이 주어, 좋아하는 대상이 목적어입니다.
  liked-thing-is-subject: $1 구문에서는 그렇게 느끼는 사람이 아니라 좋아하거나 원하는 대상이 주어입니다.
  want-with: 갖고 싶거나 하고 싶은 것을 말할 때 쓰는 말이 $1입니다.
  command-form: 무엇을 하라고 할 때는 동사의 명령형을 씁니다. 상대는 밝히지 않아도 됩니다.
  negative-command-with: 하지 말라고 할 때 쓰는 말이 $1입니다.
  suggestion-with: 함께 하자고 제안할 때 쓰는 말이 $1입니다.
  ability-with: 할 수 있음을 나타내는 말이 $1입니다.
  skill-or-possibility: 배워서 할 줄 아는 일에 쓰는 말은 $1, 상황이 되어 할 수 있는 일에 쓰는 말은 $2입니다.
  past-with: 이미 일어난 일임을 나타내는 말이 $1입니다.
  past-negation-with: 어떤 일이 일어나지 않았다고 할 때 쓰는 말이 $1입니다.
  future-with: 앞으로 일어날 일임을 나타내는 말이 $1입니다.
  plan-with: 하려고 마음먹은 일임을 나타내는 말이 $1입니다.
  progressive-with: 그 시점에 동작이 진행 중임을 나타내는 말이 $1입니다.
  simple-form-for-progress: 보통의 동사 형태로 진행 중인 동작도 나타냅니다. 시간 표현을 더하면 분명해집니다.
  adverb-with: 성질을 나타내는 말을 행동의 방식으로 바꿔 주는 말이 $1입니다.
  comparative-with: 한쪽이 다른 쪽보다 더 그러함을 나타내는 말이 $1입니다.
  than-with: 비교 대상을 표시하는 말이 $1입니다.
  superlative-with: 가장 그러한 것을 가려내는 말이 $1입니다.
  equality-with: 둘의 정도가 같음을 나타내는 말이 $1입니다.
  necessity-with: 꼭 해야 하는 일임을 나타내는 말이 $1입니다.
  advice-with: 의무라기보다 그렇게 하는 게 좋다고 권하는 말이 $1입니다.
  reason-with: 이유를 표시하는 말이 $1입니다. 나머지 부분은 그로 인한 일입니다.
  contrast-with: 앞의 내용과 어긋나는 내용을 이어 주는 말이 $1입니다.
  consequence-with: 어떤 사실에서 그 결과로 이어 주는 말이 $1입니다.
  request-with: 명령을 공손한 부탁으로 바꿔 주는 말이 $1입니다.
  experience-with: 살면서 그런 적이 있는지를 말할 때 쓰는 말이 $1입니다.
  already-with: 이미 일어난 일임을 나타내는 말이 $1입니다. 예상보다 빠르다는 뜻도 담길 수 있습니다.
  still-with: 상황이 그대로 이어지고 있음을 나타내는 말이 $1입니다.
  not-yet-with: 아직 일어나지 않았지만 일어날 것으로 보는 일에 쓰는 말이 $1입니다.
  that-clause-with: 문장 전체를 말하거나 생각하거나 아는 내용으로 만들어 주는 말이 $1입니다.
  when-with: 한 일을 다른 일이 일어나는 때로 삼는 말이 $1입니다.
  relative-with: 꾸미는 절을 명사에 이어 어느 것인지 밝혀 주는 말이 $1입니다.
  relative-word-form: 관계 대명사는 꾸밈을 받는 명사에 맞추되, 격은 자기 절 안에서의 역할에 따릅니다.
  relative-by-verb-form: 동사를 $1 형태로 쓰면 관계 대명사 없이 절 전체가 명사를 꾸밉니다.
  relative-correlative: 꾸미는 절을 여는 말이 $1, 주절에서 그것을 다시 받는 말이 $2입니다.
  condition-with: 실제로 이루어질 수 있는 조건을 표시하는 말이 $1입니다. 다른 절은 그 결과입니다.
  unless-with: 중심 내용이 성립하지 않는 유일한 경우를 나타내는 말이 $1입니다.
  as-long-as-with: 한 가지가 성립하는 한 다른 것도 성립함을 나타내는 말이 $1입니다.
  background-and-event: 진행 중이던 일은 $1, 그 도중에 일어난 일은 $2 형태로 나타냅니다.
  before-with: 나중에 하는 동작을 표시하는 말이 $1입니다. 중심 사건은 그보다 먼저 일어납니다.
  after-with: 먼저 끝나는 동작을 표시하는 말이 $1입니다. 중심 사건은 그 뒤에 일어납니다.
  purpose-with: 행동의 목적, 곧 이루려는 바를 표시하는 말이 $1입니다.
  purpose-for-other-with: 주어가 따로 있는 목적을 표시하는 말이 $1입니다. 다른 일이 이루어지도록 누가 행동한다는 뜻입니다.
  reported-tense-shifts: 전에 한 말을 전할 때는 동사의 시제를 한 단계 과거로 옮깁니다.
  reported-tense-stays: 말을 전할 때는 원래 말한 사람이 쓴 시제를 그대로 둡니다.
  indirect-question-with: 다른 문장 안에 들어간 질문을 표시하는 말이 $1입니다.
  indirect-question-order: 문장 안에 들어간 질문은 직접 의문문이 아니라 종속절의 어순을 따릅니다.
  ask-someone-with: 남에게 부탁하거나 시키는 행동을 표시하는 말이 $1입니다.
  duration-with: 얼마 동안 이어지는지를 표시하는 말이 $1입니다.
  since-with: 시작된 때부터 지금까지의 시간을 나타내는 말이 $1입니다.
  past-habit-with: 예전에 늘 하던 일을 나타내는 말이 $1입니다. 지금은 하지 않을 수도 있습니다.
  start-stop-with: 동작에 붙어 그 시작, 계속, 중단을 나타내는 말이 $1입니다.
  become-with: 새로운 상태로 바뀜을 나타내는 말이 $1입니다.
  passive-with: $1 구문에서는 동작을 당하는 쪽이 문장의 중심입니다. 행동한 쪽은 밝히지 않아도 됩니다.
  agent-with: 당하는 쪽이 중심인 문장에서 행동한 쪽을 표시하는 말이 $1입니다.
  people-in-general-with: 누구라고 밝히지 않고 사람들이 일반적으로 하는 일을 말할 때 쓰는 말이 $1입니다.
  possibility-with: 확실하지는 않지만 그럴 수 있음을 나타내는 말이 $1입니다.
  deduction-with: 근거를 보고 내린 결론임을 나타내는 말이 $1입니다.
  seeming-with: 사실이라고 단정하지 않고 인상을 전하는 말이 $1입니다.
  too-much-with: 알맞은 정도를 넘었음을 나타내는 말이 $1입니다.
  enough-with: 필요한 정도에 이르렀음을 나타내는 말이 $1입니다.
  although-with: 어떤 사실을 인정하면서도 중심 내용은 그대로임을 나타내는 말이 $1입니다.
  unreal-condition-with: 현실과 다른 상상 속의 조건을 표시하는 말이 $1입니다.
  unreal-result-with: 상황이 다르다면 생길 결과를 나타내는 말이 $1입니다.
  past-form-for-unreal: 여기서 과거형은 지난 일이 아니라 현실과 거리가 있음을 나타냅니다.
  wish-with: 현실이 지금과 다르기를 바라는 마음을 나타내는 말이 $1입니다.
  unreal-past-with: 일어나지 않았고 이제 바꿀 수도 없는 과거를 상상할 때 쓰는 말이 $1입니다.
  should-have-with: 그렇게 했어야 하는데 그러지 않았음을 나타내는 말이 $1입니다.
  have-done-with: 주어가 일을 맡기고 다른 사람이 그 일을 함을 나타내는 말이 $1입니다.
  causative-with: 한쪽이 다른 쪽을 행동하게 만듦을 나타내는 말이 $1입니다.
  permission-with: 해도 된다는 허락을 나타내는 말이 $1입니다.
  degree-result-with: 심한 정도와 그로 인한 결과를 이어 주는 말이 $1입니다.
  the-more-with: 한 변화를 표시하는 말이 $1, 그에 발맞춘 다른 변화를 표시하는 말이 $2입니다.
  in-step-with: 한 가지가 다른 것에 따라 함께 변함을 나타내는 말이 $1입니다.
  earlier-past-with: 과거의 어느 때보다 먼저 일어난 일임을 나타내는 말이 $1입니다.
  as-soon-as-with: 한 일에 곧바로 다른 일이 이어짐을 나타내는 말이 $1입니다.
  until-with: 언제까지 이어지는지를 표시하는 말이 $1입니다.
  empty-negative: $1 구문에서는 동사에 부정어가 붙지만 형식일 뿐 부정의 뜻은 없습니다.
  not-only-with: 앞의 내용이 전부가 아님을 나타내는 말이 $1, 하나를 더 보태는 말이 $2입니다.
  either-or-with: 여럿 중 하나가 해당하는 선택지를 늘어놓는 말이 $1입니다.
  neither-nor-with: $1 구문은 언급한 것을 하나하나 모두 부정합니다.
  whose-with: 사람이나 사물을 거기에 속한 것을 들어 설명하는 말이 $1입니다.
  where-clause-with: 장소를 그곳에서 일어나는 일로 설명하는 말이 $1입니다.
  extra-information: 이 부분은 곁들이는 정보입니다. 없어도 누구 또는 무엇인지 알 수 있습니다.
  instead-with: 다른 것을 택하느라 버리는 쪽을 표시하는 말이 $1입니다.
  without-doing-with: 중심 동작을 하면서 하지 않는 동작을 표시하는 말이 $1입니다.
  preference-with: 둘을 견주어 어느 쪽이 더 좋은지 나타내는 말이 $1입니다.
  hearsay-with: 사실이라고 보증하지 않고 남들의 말이나 생각을 전하는 말이 $1입니다.
  demand-takes-form: 권하거나 요구하는 내용은 아직 사실이 아니므로 동사를 $1 형태로 씁니다.
  whereas-with: 두 사실을 나란히 놓고 차이를 보여 주는 말이 $1입니다.
  despite-with: 결과를 바꾸지 못하는 걸림돌을 표시하는 말이 $1입니다.
  even-if-with: 어떤 경우를 가정해도 결과가 같음을 나타내는 말이 $1입니다.
  single-out-with: 다른 것이 아닌 바로 그것이라고 문장의 한 부분을 짚어 주는 말이 $1입니다.
  lead-up-with: $1 부분이 궁금증을 일으키고 문장의 나머지가 핵심을 밝힙니다.
  no-matter-with: 정도나 선택이 어떻든 결과가 같음을 나타내는 말이 $1입니다.
  whether-or-not-with: 두 경우 중 어느 쪽이든 결과가 같음을 나타내는 말이 $1입니다.
  mixed-condition: 조건은 실제와 다른 과거를 상상하고, 결과는 그랬다면 지금 어떨지를 말합니다.
  past-deduction-with: 지금 아는 것을 바탕으로 지난 일을 추측하는 말이 $1입니다.
  accompanying-with: 중심 동작과 함께 이어지는 동작이나 상태를 표시하는 말이 $1입니다.
  shared-subject: 이 짧은 절에는 주어가 따로 없습니다. 주절의 주어와 같습니다.
  action-as-noun-with: 동작을 명사처럼 만들어 주어나 목적어로 쓰게 하는 말이 $1입니다.
  formal-link-with: 근거나 관련 사안을 격식 있게 밝히는 말이 $1입니다.
  tendency-with: 늘 그렇지는 않아도 자주 그렇다는 것을 나타내는 말이 $1입니다.
  partial-denial-with: 주장의 일부나 한 가지 해석만 부정하는 말이 $1입니다. 나머지는 사실일 수 있습니다.
  provided-with: 그것이 지켜져야만 합의가 성립하는 조건을 내거는 말이 $1입니다.
  in-case-with: 일어날지 몰라 대비할 만한 일을 표시하는 말이 $1입니다.
  otherwise-with: 방금 말한 대로 하지 않으면 생길 일을 이끄는 말이 $1입니다.
  only-after-with: 그때가 되어서야 비로소 일어남을 강조하는 말이 $1입니다.
  as-if-with: 실제 상황을 상상 속의 상황에 빗대는 말이 $1입니다.
  just-as-with: 한 경우에 맞는 것이 다른 경우에도 맞음을 나타내는 말이 $1입니다.
  let-alone-with: 하나도 어려운데 다른 하나는 말할 것도 없음을 나타내는 말이 $1입니다.
  far-from-with: 어떤 설명을 물리치고 오히려 그 반대임을 내비치는 말이 $1입니다.
  not-so-much-with: 두 설명을 견주어 더 정확한 쪽을 택하는 말이 $1입니다.
  double-negative: 부정이 두 번 겹쳐 조심스럽거나 힘을 준 긍정이 됩니다.
  understatement-with: 담담하게 말하면서 훨씬 강한 뜻을 알아듣게 하는 말이 $1입니다.
  rhetorical-question: 대답을 바라는 질문이 아닙니다. 답이 뻔하다는 것을 내비쳐 주장을 전합니다.
  parallel-halves: 앞뒤를 같은 구조로 맞춰 서로 다른 말이 돋보이게 합니다.
  formal-duty-with: 격식 있는 글에서 의무를 정하는 말이 $1입니다.
  formal-right-with: 격식 있는 글에서 권리를 밝히는 말이 $1입니다.
  remote-condition-with: 가능성은 낮지만 있을 수 있는 경우를 격식 있게 제시하는 말이 $1입니다.
  extent-with: 그런지 아닌지가 아니라 어느 정도 그런지를 말할 때 쓰는 말이 $1입니다.
  deny-inference-with: 사실은 인정하되 거기서 끌어낼 법한 결론은 부정하는 말이 $1입니다.
  soften-with: 덜 직접적으로 말해 상대의 생각에 여지를 남기는 말이 $1입니다.
  tactful-refusal-with: 싫어서가 아니라 사정이 있어 아쉽다는 식으로 거절하는 말이 $1입니다.
  literary-form: $1 표현은 격식체나 문어체에 씁니다. 일상 대화에서는 더 쉬운 말을 씁니다.
  foreshadow-with: 과거의 한 시점에서 그 뒤에 올 일을 내다보는 말이 $1입니다.
  nested-clauses: 절 안에 다른 절이 들어 있습니다. 각 절은 제 어순을 지키며 더 큰 절의 한 부분이 됩니다.
  were-it-not-with: 한 가지가 없다고 상상해 그것이 결정적이었음을 보여 주는 말이 $1입니다.
  on-the-verge-with: 어떤 일이 일어나기 직전임을 나타내는 말이 $1입니다.
  nearly-with: 일어날 뻔했지만 일어나지 않았음을 나타내는 말이 $1입니다.
  repeat-left-out: 되풀이되는 말은 생략합니다. 문장의 다른 쪽을 보면 알 수 있습니다.
  stand-in-word: 앞서 한 말을 되풀이하지 않도록 대신하는 말이 $1입니다.
  former-latter-with: 앞서 말한 둘 중 첫째를 가리키는 말이 $1, 둘째를 가리키는 말이 $2입니다.
  respectively-with: 두 목록을 첫째는 첫째와, 둘째는 둘째와 차례로 짝지어 주는 말이 $1입니다.
  concede-return-with: 일단 인정하는 말이 $1, 정말 하고 싶은 이야기로 돌아오는 말이 $2입니다.
  all-the-more-with: 어떤 이유 때문에 정도가 한층 더해짐을 나타내는 말이 $1입니다.
  verb-partner-position: "동사와 한 덩어리를 이루는 접두사나 단어는 보통 동사 바로 앞에 옵니다. 부정이나 명령일 때, 또는 강조하는 말이 있을 때는 동사 뒤로 갑니다."
  verb-marks-definite-object: "동사의 어미는 두 종류입니다. 하나는 목적어가 특정한 것일 때, 다른 하나는 그렇지 않거나 목적어가 없을 때 씁니다."
  verb-after-clitics: "강세가 없는 짧은 말이 먼저 정해진 자리에 오고, 동사는 그 뒤에 옵니다."
