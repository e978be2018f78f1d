labels:
  DEFINITE: xác định
  INDEFINITE: không xác định
  SINGULAR: số ít
  PLURAL: số nhiều
  DUAL: số đôi
  MASCULINE: giống đực
  FEMININE: giống cái
  NEUTER: giống trung
  COMMON_GENDER: giống chung
  ANIMATE: người, động vật
  INANIMATE: vật vô tri
  NOUN_CLASS: lớp danh từ
  CLASSIFIER: loại từ
  FIRST_PERSON: ngôi thứ nhất
  SECOND_PERSON: ngôi thứ hai
  THIRD_PERSON: ngôi thứ ba
  INCLUSIVE: gồm người nghe
  EXCLUSIVE: trừ người nghe
  SUBJECT: chủ ngữ
  OBJECT: tân ngữ
  TOPIC: chủ đề
  FOCUS: trọng tâm
  EMPHASIS: nhấn mạnh
  CONTRAST: đối lập
  NOMINATIVE: chủ cách
  ACCUSATIVE: đối cách
  GENITIVE: sở hữu cách
  DATIVE: tặng cách
  INSTRUMENTAL: công cụ cách
  LOCATIVE: vị trí cách
  PREPOSITIONAL: giới cách
  ABLATIVE: xuất xứ cách
  VOCATIVE: dạng hô gọi
  PARTITIVE: chỉ bộ phận
  ERGATIVE: dạng tác nhân
  OBLIQUE: cách gián tiếp
  COMITATIVE: cùng với
  ABESSIVE: không có
  INESSIVE: ở trong
  ELATIVE: ra khỏi
  ILLATIVE: vào trong
  ADESSIVE: trên, tại
  ALLATIVE: đến, về phía
  SUPERESSIVE: ở trên
  SUBLATIVE: lên trên
  DELATIVE: từ trên, về
  ESSIVE: với tư cách
  TRANSLATIVE: biến thành
  TERMINATIVE: cho đến
  POSSESSIVE: sở hữu
  CONSTRUCT: danh từ nối
  EZAFE: nguyên âm nối
  PRESENT: hiện tại
  PAST: quá khứ
  FUTURE: tương lai
  PERFECT: thì hoàn thành
  PAST_PERFECT: quá khứ hoàn thành
  IMPERFECT: quá khứ tiếp diễn
  AORIST: quá khứ đơn
  PROGRESSIVE: tiếp diễn
  HABITUAL: thói quen
  PERFECTIVE: thể hoàn thành
  IMPERFECTIVE: chưa hoàn thành
  EXPERIENTIAL: đã từng
  RESULTATIVE: kết quả
  DURATIVE: kéo dài
  CHANGE_OF_STATE: trạng thái mới
  DIRECTIONAL: chỉ hướng
  INDICATIVE: thức trần thuật
  SUBJUNCTIVE: thức giả định
  CONDITIONAL: thức điều kiện
  IMPERATIVE: mệnh lệnh
  JUSSIVE: thức cầu khiến
  OPTATIVE: mong ước
  VOLITIONAL: ý định
  NECESSITATIVE: cần phải
  POTENTIAL: khả năng
  EVIDENTIAL: nghe kể, suy ra
  PRESUMPTIVE: phỏng đoán
  INFINITIVE: nguyên mẫu
  SUPINE: supin
  STEM: thân từ
  PARTICIPLE: phân từ
  GERUND: danh động từ
  CONVERB: động từ nối
  VERBAL_NOUN: danh từ hành động
  ATTRIBUTIVE: dạng định ngữ
  ADVERBIAL: dạng trạng từ
  PASSIVE: bị động
  CAUSATIVE: sai khiến
  REFLEXIVE: phản thân
  RECIPROCAL: lẫn nhau
  APPLICATIVE: làm cho ai
  ACTOR_VOICE: nhấn chủ thể
  OBJECT_VOICE: nhấn đối tượng
  LOCATIVE_VOICE: nhấn đích đến
  COMPARATIVE: so sánh hơn
  SUPERLATIVE: so sánh nhất
  FAMILIAR: thân mật
  POLITE: lịch sự
  HONORIFIC: tôn kính
  HUMBLE: khiêm nhường
  SOFTENER: làm dịu lời
  QUESTION: nghi vấn
  RELATIVE: từ quan hệ
  LINKER: từ nối
  QUOTATIVE: từ dẫn lời
  NOMINALIZER: danh từ hoá
  NEGATIVE: phủ định
  AUXILIARY: trợ động từ
  COPULA: hệ từ
  PLACEHOLDER: từ giữ chỗ
  IMPERSONAL: vô nhân xưng
  PARTICLE: trợ từ
  PART: phần còn lại

notes:
  subject-first: Chủ ngữ thường đứng đầu mệnh đề, để người nghe biết ngay đang nói về ai hay cái gì.
  subject-before-verb: "Chủ ngữ đứng trước động từ: nêu người hay vật trước, rồi mới đến hành động."
  subject-after-verb-second: Khi một thành phần khác mở đầu câu, động từ vẫn giữ vị trí thứ hai, còn chủ ngữ lùi ra sau nó.
  subject-after-verb: Động từ đi trước, chủ ngữ theo sau để cho biết đang nói về ai hay cái gì.
  subject-after-verb-in-question: Trong câu hỏi, chủ ngữ chuyển ra sau động từ, hoặc sau trợ động từ nếu có.
  subject-before-complement: Nêu người hay vật trước, rồi mới nói người hay vật đó là gì hoặc như thế nào.
  subject-after-complement: Phần miêu tả đi trước, người hay vật được miêu tả theo sau.
  new-subject-last: Chủ ngữ là thông tin mới đối với người nghe thì được để ở cuối.
  existing-thing-after-verb: Để nói có cái gì đó, hãy dùng động từ trước rồi mới nêu sự vật.
  placeholder-subject: $1 giữ chỗ của chủ ngữ bên cạnh động từ, nhưng bản thân nó không chỉ cái gì cả.
  verb-after-subject: "Động từ theo sau chủ ngữ: nêu người hay vật, rồi đến hành động hoặc trạng thái."
  verb-second: Trong mệnh đề chính, động từ đứng ở vị trí thứ hai, dù thành phần nào đứng đầu.
  verb-last: Động từ kết thúc mệnh đề. Ai, cái gì, ở đâu, khi nào đều đứng trước nó.
  verb-last-after: Sau $1, động từ lùi xuống cuối mệnh đề.
  verb-last-in-subclause: Trong mệnh đề phụ, động từ đứng cuối.
  verb-first: "Động từ thường đứng đầu mệnh đề: nêu sự việc trước, rồi mới đến người liên quan."
  verb-first-no-subject: Ở đây chủ ngữ không được nói ra, nên mệnh đề có thể bắt đầu ngay bằng động từ.
  verb-first-after-clause: Mệnh đề mở đầu đã chiếm vị trí thứ nhất, nên động từ chính đứng ngay sau nó.
  verb-first-in-question: Động từ đứng đầu báo hiệu một câu hỏi có thể trả lời bằng có hoặc không.
  verb-first-in-command: Câu mệnh lệnh bắt đầu bằng động từ, để người nghe biết ngay cần làm gì.
  verb-after-question-word: Từ để hỏi đứng đầu, động từ theo ngay sau.
  verb-after-opener: Cụm từ mở đầu nêu điểm xuất phát, động từ theo sau cho biết chuyện gì xảy ra.
  verb-after-linker: Từ nối mở đầu mệnh đề, động từ theo sau như trong câu kể bình thường.
  verb-before-object: Động từ đi trước, rồi đến những từ bổ sung ý nghĩa cho nó.
  verb-after-object: Những từ bổ sung ý nghĩa cho động từ đi trước, động từ theo sau.
  verb-before-clause: Động từ đi trước và dẫn vào mệnh đề làm trọn ý câu.
  verb-before-new-subject: Khi câu giới thiệu một người hay vật mới, động từ đi trước để dẫn dắt.
  verb-before-subject-after: Khi mệnh đề mở đầu bằng $1, động từ chuyển lên trước chủ ngữ.
  verb-first-in-condition: Động từ đứng đầu cho biết mệnh đề này là điều kiện, không cần từ nối.
  verb-after-experiencer: Người cảm thấy, cần hay có điều gì được nêu trước, rồi mới đến động từ.
  second-verb-last: Chỉ phần đầu của động từ đứng ở phía trước. Phần còn lại xuống cuối mệnh đề.
  second-verb-follows: Động từ thứ nhất đi trước, phần làm trọn nghĩa cho nó theo sau.
  helper-before-verb: Trợ động từ đứng trước động từ chỉ hành động.
  helper-after-verb: Hành động được nêu trước. Trợ động từ theo sau, thêm ý về thời gian, khả năng, sự cần thiết hay thái độ.
  main-verb-before-helper: Động từ chỉ hành động đứng trước trợ động từ.
  verbs-together: Các phần của động từ đứng liền nhau, tạo thành một khối.
  verbs-in-time-order: "Các động từ nối tiếp nhau theo trình tự sự việc: việc xảy ra trước thì nói trước."
  result-after-verb: Hành động đi trước, từ chỉ kết quả hay hướng của nó theo sau.
  object-after-verb: "Tân ngữ đứng sau động từ: nêu hành động trước, rồi đến người hay vật chịu tác động."
  object-before-verb: "Tân ngữ đứng trước động từ: nêu người hay vật chịu tác động trước, rồi đến hành động."
  object-between-verbs: Hai phần của động từ tạo thành một cái khung, tân ngữ nằm ở giữa.
  object-after-subject: Người thực hiện hành động thường được nêu trước người hay vật chịu tác động.
  object-after-receiver: Nêu người nhận trước, rồi đến thứ họ nhận.
  object-before-receiver: Nêu thứ được trao trước, rồi đến người hay nơi nhận.
  object-before-verb-with: $1 đưa tân ngữ lên trước động từ, rồi động từ cho biết người ta làm gì với nó.
  receiver-before-object: Người nhận được nêu trước thứ được trao, được cho xem hay được kể.
  receiver-after-object: Nêu sự vật trước, rồi đến người nhận.
  receiver-after-verb: Người mà hành động hướng tới đứng sau động từ.
  receiver-before-verb: Người mà hành động hướng tới đứng trước động từ.
  pronoun-before-verb: Đại từ ngắn, không mang trọng âm đứng trước động từ, kể cả ở chỗ mà danh từ sẽ đứng sau.
  pronoun-attached-after-verb: Với dạng động từ này, đại từ ngắn đứng sau và đi liền với động từ.
  pronoun-early: Đại từ ngắn chỉ điều đã biết, nên đứng trước các chi tiết mới.
  clitic-second: Từ ngắn, không mang trọng âm không thể mở đầu mệnh đề. Chúng đứng ngay sau từ hay cụm từ đầu tiên.
  clitic-cluster: Các từ ngắn, không mang trọng âm đi liền với từ đứng trước và xếp theo thứ tự cố định.
  complement-after-verb: Phần cho biết người hay vật là gì, hoặc trở nên thế nào, đứng sau động từ.
  complement-before-verb: Phần cho biết người hay vật là gì, hoặc trở nên thế nào, đứng trước động từ.
  complement-after-subject: Phần miêu tả theo sau người hay vật được nói đến.
  complement-first: Phần miêu tả mở đầu mệnh đề, vì đó là ý chính của người nói.
  complement-after-object: Nêu tân ngữ trước, rồi mới nói nó là gì, trở nên thế nào hay được gọi là gì.
  topic-first: Câu nêu chủ đề trước, rồi mới nói điều gì đó về chủ đề ấy.
  topic-before-comment: Chủ đề đứng trước phần nói về nó, kể cả khi đã có từ khác mở đầu để nêu bối cảnh.
  subject-after-topic: Chủ đề nêu phạm vi, rồi chủ ngữ cho biết ai hay cái gì được nói đến trong phạm vi đó.
  focus-before-verb: Vị trí ngay trước động từ dành cho thông tin mới hoặc quan trọng nhất.
  verb-after-focus: Động từ đứng ngay sau những từ được nhấn mạnh nhất.
  focus-last: Điều đã biết đi trước, phần mới hoặc quan trọng được để ở cuối.
  emphasis-first: Đưa một cụm từ lên đầu là để nhấn mạnh hoặc đối lập nó với điều khác.
  experiencer-first: Người cảm thấy, cần hay có điều gì đứng đầu, dù về ngữ pháp đó không phải là chủ ngữ.
  experiencer-before-verb: Người liên quan được nêu trước từ chỉ điều họ cảm thấy, cần hay có.
  experiencer-after-verb: Cảm giác, nhu cầu hay trạng thái đi trước, rồi đến người liên quan.
  thing-after-experiencer: Nêu người trước, rồi đến thứ họ có, thích hay cần.
  doer-after-verb: Người thực hiện hành động đứng sau động từ, kể cả khi câu nói về đối tượng khác.
  doer-before-verb: Người thực hiện hành động đứng trước động từ, dù về ngữ pháp đó không phải là chủ ngữ.
  time-first: Từ ngữ chỉ thời gian có thể đứng đầu mệnh đề, làm bối cảnh cho cả phần sau.
  time-before-verb: Nêu thời gian trước, rồi mới đến sự việc hay trạng thái.
  time-after-verb: Thời gian đứng sau động từ, trừ khi được đưa lên trước để nêu bối cảnh.
  time-after-subject: Thời gian được nêu sớm, ngay sau người hay vật mà câu nói đến.
  time-before-place: Khi có cả hai, thời gian thường đứng trước nơi chốn.
  frequency-before-verb: Những từ ngắn chỉ tần suất, hoặc chỉ việc đã xảy ra hay chưa, đứng trước động từ chính.
  frequency-after-verb: Những từ ngắn chỉ tần suất, hoặc chỉ việc đã xảy ra hay chưa, đứng sau động từ được chia thì.
  duration-after-verb: Khoảng thời gian hay số lần được nêu sau động từ.
  place-first: Nơi chốn có thể đứng đầu mệnh đề, làm bối cảnh cho sự vật hay sự việc ở đó.
  place-after-verb: Động từ đi trước, nơi chốn theo sau để cho biết ở đâu, đến đâu hay từ đâu.
  place-before-verb: Phần cho biết ở đâu, đến đâu hay từ đâu đứng trước động từ.
  place-before-time: "Nơi chốn thường đứng trước thời gian: ở đâu trước, khi nào sau."
  place-after-subject: Nêu người hay vật trước, rồi mới nói ở đâu.
  destination-after-verb: Điểm đến của người hay vật đứng sau động từ, như là kết quả của hành động.
  manner-after-verb: Nêu hành động trước, rồi nói thêm như thế nào, vì sao, bao nhiêu hay với ai.
  manner-before-verb: Phần cho biết như thế nào, vì sao, bao nhiêu hay với ai đứng trước động từ.
  manner-after-object: Động từ và tân ngữ đi liền nhau, các chi tiết về hoàn cảnh theo sau.
  manner-after-subject: Khi động từ được lược bỏ, từ ngữ chỉ cách thức theo ngay sau chủ ngữ.
  manner-first: Nguyên nhân hay hoàn cảnh có thể đứng đầu mệnh đề, làm nền cho phần sau.
  detail-before-description: Từ ngữ chỉ mức độ hay phạm vi đứng trước phần miêu tả.
  detail-after-description: Nêu phần miêu tả trước, rồi đến từ ngữ chỉ mức độ hay phạm vi của nó.
  detail-between-verbs: Các chi tiết về hành động nằm trong cái khung do hai phần của động từ tạo thành.
  coverb-before-verb: Cụm từ có $1 làm nền, nên đứng trước hành động hay phần miêu tả chính.
  standard-before-adjective: Nêu đối tượng dùng để so sánh trước, rồi đến đặc điểm được so sánh.
  standard-after-adjective: Nêu đặc điểm trước, rồi đến đối tượng dùng để so sánh.
  comparison-first: Khi hai điều cùng thay đổi, mỗi vế mở đầu bằng từ ngữ chỉ sự tăng hay giảm.
  long-phrase-last: Cụm từ dài hoặc ý nói thêm có thể để ở cuối, cho phần chính của câu được liền mạch.
  question-word-first: Từ để hỏi đứng đầu mệnh đề, để người nghe biết ngay đang hỏi điều gì.
  question-word-in-place: Từ để hỏi không chuyển lên đầu. Nó đứng đúng vị trí của phần trả lời.
  question-word-before-verb: Từ để hỏi đứng ngay trước động từ, ở vị trí được nhấn mạnh nhất.
  question-particle-first: $1 mở đầu mệnh đề và biến nó thành câu hỏi.
  question-particle-last: $1 ở cuối câu đánh dấu câu hỏi. Các từ khác giữ nguyên trật tự.
  question-particle-after-focus: $1 tạo câu hỏi và đứng ngay sau từ được hỏi đến.
  negation-before-verb: Từ phủ định đứng trước động từ mà nó phủ định.
  negation-after-verb: Từ phủ định đứng sau động từ được chia thì.
  negation-before-verb-in-subclause: Trong mệnh đề phụ, từ phủ định đứng trước động từ.
  negation-before-denied: Từ phủ định đứng ngay trước phần bị phủ định.
  negation-after-denied: Nêu sự vật hay đặc điểm trước, rồi mới đến từ phủ định.
  negation-first: Từ phủ định mở đầu mệnh đề và phủ định phần theo sau.
  negation-last: Từ phủ định đứng cuối và phủ định điều vừa nói trước nó.
  verb-after-negation: Từ phủ định đi trước, động từ bị phủ định theo sau.
  adverb-before-verb: Từ ngắn dùng để giới hạn hay thêm sắc thái đứng trước hành động hoặc phần miêu tả.
  adverb-after-verb: Từ ngắn dùng để giới hạn hay thêm sắc thái đứng sau động từ được chia thì.
  comment-first: Từ nêu nhận xét của người nói về cả câu có thể đứng ở đầu câu.
  particle-first: $1 mở đầu mệnh đề và báo trước đây là loại lời nói gì.
  particle-second: $1 không thể mở đầu mệnh đề. Nó theo sau từ hay cụm từ đầu tiên.
  particle-last: $1 đứng cuối và thêm sắc thái cho toàn bộ phần trước nó.
  particle-before-focus: $1 đứng ngay trước những từ mà nó nhấn mạnh. Đổi chỗ thì nghĩa cũng đổi.
  particle-after-focus: $1 đứng ngay sau những từ mà nó nhấn mạnh. Đổi chỗ thì nghĩa cũng đổi.
  marker-before-verb: $1 đứng trước động từ, cho biết hành động xảy ra khi nào hoặc đã diễn ra đến đâu.
  marker-after-verb: $1 đứng sau động từ, cho biết hành động đã xong, đang diễn ra hay chưa xảy ra.
  response-first: Lời chào, lời cảm thán hay lời đáp ngắn đứng đầu, tách khỏi câu theo sau.
  address-first: Gọi tên người nghe trước là để họ chú ý. Tên gọi nằm ngoài nòng cốt câu.
  address-last: Có thể thêm tên người nghe vào cuối, khi đã nói trọn ý.
  courtesy-before-verb: Từ lịch sự đứng trước động từ, làm lời yêu cầu nhẹ nhàng ngay từ đầu.
  courtesy-last: Một từ lịch sự ở cuối làm cả câu trở nên nhã nhặn.
  tag-last: Câu hỏi ngắn thêm vào cuối mời người nghe đồng tình.
  aside-after-phrase: Lời chêm xen theo sau phần mà nó nhận xét. Bỏ nó đi, câu vẫn trọn vẹn.
  fragment-alone: Lời đáp ngắn hay lời cảm thán không cần thành câu đầy đủ. Ngữ cảnh cho biết phần còn lại.
  linker-first: Từ nối mở đầu mệnh đề và cho biết mệnh đề này liên hệ thế nào với phần còn lại.
  linker-last: Từ nối kết thúc mệnh đề và gắn cả mệnh đề với phần còn lại của câu.
  linker-between-clauses: Từ này nối hai vế ngang hàng và đứng giữa chúng. Mỗi vế giữ trật tự riêng.
  linker-opens-sentence: Từ nối ở đầu gắn câu này với điều đã nói trước đó.
  linker-after-subject: Từ nối này nằm bên trong mệnh đề, sau người hay vật được nói đến.
  linker-after-verb: Từ nối này theo sau động từ chứ không mở đầu mệnh đề.
  linker-before-verb: Từ nối này đứng trước hành động hay phần miêu tả mà nó dẫn vào.
  linker-takes-first-place: $1 chiếm vị trí thứ nhất trong mệnh đề, nên động từ đứng ngay sau nó.
  correlative-opens-main: $1 tiếp nối mệnh đề trước và dẫn vào hệ quả của nó.
  relative-word-first: Từ thay cho danh từ phía trước luôn mở đầu mệnh đề bổ nghĩa, dù giữ vai trò gì trong đó.
  opener-first: $1 mở đầu mệnh đề, dù giữ vai trò gì trong đó, và kéo theo những từ đi cùng nó.
  relative-after-noun: Nêu người hay vật trước. Mệnh đề bổ nghĩa theo sau.
  relative-before-noun: Cả mệnh đề bổ nghĩa đi trước, danh từ được bổ nghĩa theo sau.
  clause-before-main: Mệnh đề nêu bối cảnh đi trước và dẫn đến ý chính.
  clause-after-main: Ý chính đi trước, mệnh đề này theo sau để giải thích hay bổ sung.
  content-before-verb: Điều được nói, nghĩ hay mong muốn đi trước, động từ thuật lại theo sau.
  content-after-verb: Điều được nói, nghĩ hay mong muốn đứng sau động từ dẫn vào nó.
  quotative-after-quote: $1 khép lại lời nói hay ý nghĩ được thuật lại, như một dấu ngoặc kép nói thành tiếng.
  converb-before-main: Động từ này kết thúc mệnh đề ở dạng nối, báo hiệu hành động chính còn ở phía sau.
  infinitive-last: Động từ nguyên mẫu đứng cuối cụm, sau tất cả những từ đi cùng nó.
  infinitive-first: Dạng động từ này không cần chủ ngữ riêng. Nó đứng đầu cụm, các chi tiết theo sau.
  reporting-verb-after-quote: Sau lời trích dẫn, động từ chỉ việc nói đứng trước người nói.
  subject-after-particle: Ngay sau $1 không thể là động từ. Chủ ngữ phải đi trước, là danh từ hoặc đại từ gắn liền.
  adjective-before-noun: Từ miêu tả đứng trước danh từ.
  adjective-after-noun: Danh từ đi trước, từ miêu tả nó theo sau.
  word-before-noun: $1 đứng trước danh từ đi cùng nó.
  word-after-noun: $1 đứng sau danh từ đi cùng nó.
  word-before-word: Khi dùng cùng nhau, $1 đứng trước $2.
  owner-before-thing: Nêu chủ sở hữu trước, rồi đến thứ thuộc về họ.
  owner-after-thing: Nêu sự vật trước, rồi mới nói nó là của ai.
  definite-known: $1 cho thấy người nghe biết đang nói đến người nào hay vật nào.
  indefinite-new: $1 giới thiệu một người hay vật mà người nghe chưa biết.
  definite-ending: Để chỉ một đối tượng cụ thể, đã biết, người ta dùng đuôi từ chứ không dùng một từ riêng.
  definite-for-general: Danh từ chỉ cả một loại sự vật, hay một khái niệm chung, mang dạng xác định.
  definite-repeated: Khi danh từ ở dạng xác định, từ miêu tả nó cũng ở dạng xác định.
  no-article: Danh từ không có mạo từ khi chỉ vai trò, chất liệu hay chủng loại chứ không chỉ một vật cụ thể.
  partitive-amount: $1 chỉ một lượng không xác định, chứ không phải toàn bộ.
  article-agrees: Mạo từ đổi dạng cho hợp với danh từ.
  adjective-agrees: Từ miêu tả đổi dạng cho hợp với người hay vật được miêu tả.
  adjective-ending-after: Đuôi của từ miêu tả tuỳ thuộc vào từ đứng trước nó, ở đây là $1.
  adjective-is-verb: Từ miêu tả tự nó có thể làm vị ngữ, nên không cần động từ mang nghĩa “là”.
  word-agrees-with: $1 có dạng tuỳ theo $2, và thay đổi mỗi khi từ đó thay đổi.
  noun-gender: $1 thuộc $2, và những từ đi cùng phải hợp giống với nó.
  noun-class-agrees: Danh từ $1 thuộc một lớp, và những từ liên quan đến nó mang dấu hiệu của lớp đó.
  things-plural-as-singular: Với danh từ số nhiều chỉ vật chứ không chỉ người, các từ đi cùng vẫn ở số ít.
  plural-form: Ở đây có nhiều hơn một, nên từ này mang dạng số nhiều.
  plural-with: $1 cho biết có nhiều hơn một.
  word-never-changes: Trong cách dùng này, $1 giữ nguyên một dạng, không đổi theo các từ khác.
  doubling: Lặp một từ hai lần có thể chỉ sự đa dạng, sự lặp lại, hoặc làm nghĩa mạnh lên hay nhẹ đi.
  singular-after-number: Con số hay từ chỉ lượng đã cho biết có bao nhiêu, nên danh từ vẫn ở số ít.
  number-takes-form: Với $1, thứ được đếm hay đo mang dạng gọi là $2.
  dual-for-two: Đúng hai người hay hai vật thì có một dạng riêng, khác với số nhiều.
  classifier-needed: Để đếm hay chỉ vào một vật, hãy thêm loại từ, chẳng hạn $1.
  classifier-for-noun: "Mỗi loại sự vật có loại từ riêng: $1 đi với $2."
  preposition-takes-case: Sau $1, danh từ và những từ đi cùng mang dạng gọi là $2.
  postposition-takes-case: $1 đứng sau danh từ, và danh từ đó mang dạng gọi là $2.
  verb-takes-case: Người hay vật bổ sung ý nghĩa cho $1 mang dạng gọi là $2. Hãy học cả hai cùng nhau.
  subject-case: Chủ ngữ mang dạng gọi là $1, nhờ đó đứng ở đâu cũng rõ vai trò.
  object-case: Người hay vật chịu tác động của hành động mang dạng gọi là $1.
  receiver-case: Người được trao, được cho xem hay được kể điều gì mang dạng gọi là $1.
  owner-case: Chủ sở hữu mang dạng gọi là $1.
  experiencer-case: Người cảm thấy, cần hay có điều gì mang dạng gọi là $1.
  complement-case: Với động từ này, phần cho biết ai đó là gì hay trở thành gì mang dạng gọi là $1.
  location-case: Để nói sự vật ở đâu hay sự việc xảy ra ở đâu, hãy dùng dạng gọi là $1.
  destination-case: Để nói chuyển động hướng đến đâu, hãy dùng dạng gọi là $1.
  source-case: Để nói điều gì bắt đầu hay đến từ đâu, hãy dùng dạng gọi là $1.
  means-case: Công cụ, phương tiện hay người cùng làm mang dạng gọi là $1.
  time-case: Loại từ ngữ chỉ thời gian này mang dạng gọi là $1.
  negation-case: Trong câu phủ định, thứ không có hay bị phủ định mang dạng gọi là $1.
  address-form: Tên hay chức danh có một dạng riêng khi dùng để gọi người đó.
  specific-object-marked: Tân ngữ được đánh dấu khi chỉ một đối tượng cụ thể, và không được đánh dấu khi chỉ đối tượng bất kỳ.
  animate-object: Tân ngữ chỉ người hay động vật được đánh dấu khác với tân ngữ chỉ đồ vật.
  whole-or-partial-object: Dạng của tân ngữ cho biết hành động tác động đến toàn bộ, hay chỉ một phần hoặc còn dang dở.
  ergative-doer: Với loại động từ này, khi hành động đã hoàn tất, người thực hiện mang một dấu hiệu riêng.
  topic-marker: $1 đánh dấu chủ đề của câu. Phần còn lại nói về chủ đề đó.
  subject-marker: "$1 đánh dấu chủ ngữ: người hay vật hành động, tồn tại hoặc được miêu tả."
  object-marker: "$1 đánh dấu tân ngữ: người hay vật chịu tác động của hành động."
  receiver-marker: $1 đánh dấu người nhận, hoặc người được làm cho việc gì.
  place-marker: $1 cho biết người hay vật đang ở đâu.
  action-place-marker: $1 đánh dấu nơi hành động diễn ra, chứ không phải nơi sự vật chỉ đơn thuần có mặt.
  destination-marker: $1 đánh dấu đích đến của chuyển động.
  source-marker: $1 đánh dấu nơi bắt đầu hay nơi xuất phát.
  time-marker: $1 đánh dấu thời điểm sự việc xảy ra.
  means-marker: $1 đánh dấu công cụ, phương tiện hay cách thức được dùng.
  position-noun: $1 chỉ vị trí, và kết hợp với danh từ để nói rõ sự vật ở chỗ nào.
  modifier-linker: $1 nối phần miêu tả với từ được miêu tả.
  possession-with: $1 nối chủ sở hữu với thứ thuộc về họ.
  possessive-ending: Đuôi gắn vào từ chỉ vật cho biết vật đó là của ai.
  possessive-agrees: Từ chỉ sở hữu đổi dạng theo vật được sở hữu.
  own-possessive: Khi chủ sở hữu cũng là chủ ngữ của mệnh đề, hãy dùng $1.
  ezafe-link: Một nguyên âm nối gắn vào danh từ, nối nó với phần miêu tả hay chủ sở hữu theo sau.
  construct-state: Hai danh từ nối thành chuỗi, sự vật trước, chủ sở hữu sau. Chỉ từ cuối mới có thể mang mạo từ.
  pronoun-in-word: Ở đây đại từ nằm ngay trong một từ khác chứ không đứng riêng.
  pronoun-repeats-noun: $1 chỉ một người hay vật cũng được nêu ở chỗ khác trong câu. Cấu trúc này dùng cả hai.
  reflexive-verb: Với nghĩa này, động từ đi kèm $1, là từ chỉ lại chính chủ ngữ.
  inclusive-we: "Cả hai đều chỉ nhóm của người nói: $1 gồm cả người nghe, còn $2 thì không."
  verb-agrees: Động từ được chia theo chủ ngữ.
  verb-agrees-gender: Dạng động từ này còn cho biết giống của chủ ngữ.
  verb-agrees-with-object: Trong cấu trúc này, động từ được chia theo vật chịu tác động, không theo người thực hiện.
  verb-form-after: Sau $1, động từ mang dạng gọi là $2.
  verb-form-before: Trước $1, động từ mang dạng gọi là $2.
  plain-verb-with: Động từ đi với $1 giữ nguyên dạng gốc, không thêm gì.
  one-verb-changes: Chỉ một động từ trong cụm được chia theo ngôi và thì. Động từ kia giữ dạng cố định.
  verb-linker: $1 nối động từ với từ mà nó phụ thuộc vào.
  auxiliary-forms-tense: Trợ động từ $1 kết hợp với động từ chính để tạo dạng gọi là $2.
  auxiliary-choice: "Mỗi động từ có trợ động từ riêng ở quá khứ: $1 đi với $2."
  helper-carries-tense: Câu hỏi và câu phủ định cần trợ động từ $1, từ này được chia thì thay cho động từ chính.
  negative-verb: "$1 là động từ phủ định: nó vừa làm động từ, vừa mang nghĩa phủ định."
  negative-in-verb: Ý phủ định nằm ngay trong động từ, nên không cần một từ riêng.
  negative-concord: Một mình $1 chưa đủ để phủ định. Động từ cũng phải ở dạng phủ định.
  single-negative: $1 đã làm mệnh đề mang nghĩa phủ định, nên không thêm từ phủ định nào nữa.
  split-verb: $1 là một động từ gồm hai phần, có thể đứng tách nhau trong câu.
  light-verb: $1 kết hợp với một từ khác thành một động từ. Nghĩa chính nằm ở từ kia.
  compound-verb-nuance: Sau một động từ khác, $1 mất nghĩa gốc và chỉ sự hoàn tất, hướng đi hay người được lợi.
  perfective-for-whole: Dạng động từ này diễn tả hành động như một việc trọn vẹn, đã hoàn tất.
  imperfective-for-ongoing: Dạng động từ này diễn tả hành động đang diễn ra hay lặp lại, không xét đến lúc kết thúc.
  perfect-for-result: Dạng này nhìn lại một việc đã xảy ra và vẫn còn liên quan đến hiện tại.
  present-for-habit: Dạng động từ này nói về việc xảy ra thường xuyên hoặc điều luôn đúng.
  present-for-future: Dạng hiện tại dùng được cho tương lai khi phần còn lại của câu đã nói rõ thời gian.
  present-for-continuing: Việc đã bắt đầu từ trước và vẫn đang tiếp diễn thì dùng dạng hiện tại.
  perfect-for-continuing: Việc đã bắt đầu từ trước và vẫn đang tiếp diễn thì dùng dạng hoàn thành, không dùng dạng hiện tại.
  tense-matches-time: Thì của động từ phải hợp với thời gian được nêu trong câu.
  new-situation: "$1 cho biết tình hình đã thay đổi: bây giờ đã khác trước."
  lasting-state: $1 chỉ một trạng thái còn kéo dài sau hành động tạo ra nó.
  subjunctive-for-unreal: Động từ có một dạng riêng cho điều mong muốn, nghi ngờ hay tưởng tượng, chứ không khẳng định là thật.
  hearsay-form: Dạng động từ này cho biết người nói nghe kể hoặc suy ra, chứ không tận mắt thấy.
  linking-verb-form: Dạng $1 nối hành động này với động từ sau, và động từ sau mang thì cho cả hai.
  motion-verb-kind: Động từ chuyển động khác nhau tuỳ cách đi, hoặc tuỳ đi một lần hay nhiều lần. Ở đây cần $1.
  actor-voice: Dạng động từ này lấy người thực hiện hành động làm trung tâm của câu.
  object-voice: Dạng động từ này lấy người hay vật chịu tác động làm trung tâm của câu.
  transitive-pair: $1 dùng cho việc tự xảy ra, còn $2 dùng khi có người làm cho nó xảy ra.
  be-for-identity: $1 dùng để nói một người hay vật là ai, là gì.
  be-for-state: $1 cho biết người hay vật đang thế nào hoặc ở đâu, chứ không cho biết đó là gì.
  animate-or-thing: Dùng $1 cho người và động vật, dùng $2 cho đồ vật.
  vowel-harmony: Nguyên âm của đuôi từ hay trợ từ thay đổi cho hợp với các nguyên âm đứng trước.
  form-by-next-sound: Dạng $1 được chọn cho hợp với âm đầu của từ đứng sau.
  form-by-previous-sound: Dạng $1 được chọn cho hợp với âm đứng ngay trước nó.
  stem-changes: $1 biến đổi cả ở thân từ chứ không chỉ ở đuôi, nên hãy học từng dạng một.
  contraction: Khi $1 gặp $2, chúng nhập thành một từ.
  polite-you: $1 dùng để gọi người nghe một cách tôn trọng, như với người lạ hay người lớn tuổi.
  polite-ending: $1 tỏ ý lịch sự với người nghe mà không làm đổi nghĩa.
  honorific-form: $1 tỏ ý kính trọng người được nói đến. Đừng dùng cho bản thân.
  humble-form: $1 nói về phía mình một cách khiêm nhường, qua đó đề cao người kia.
  kin-term-as-pronoun: Từ xưng hô được chọn theo tuổi tác và quan hệ, ở đây là $1.
  subject-in-verb: Dạng của động từ đã cho biết đang nói về ai, nên chỉ thêm đại từ chủ ngữ khi muốn nhấn mạnh.
  left-unsaid: Người hay vật đã rõ qua ngữ cảnh thì không cần nói ra.
  no-verb-be: Ở đây không cần động từ mang nghĩa “là”. Đặt hai phần cạnh nhau là đã thành câu.
  time-from-context: Động từ không biến đổi theo thì. Từ chỉ thời gian hoặc ngữ cảnh cho biết sự việc xảy ra khi nào.
  impersonal-no-subject: Câu này tả một tình huống không có ai hành động, nên không có chủ ngữ.
  no-linker-needed: Các vế chỉ cần đứng cạnh nhau. Trật tự và ý nghĩa cho biết chúng liên hệ ra sao.
  verb-singular-before-subject: Động từ đứng trước chủ ngữ luôn ở số ít, dù chủ ngữ nhiều đến đâu. Nó chỉ hợp theo giống.
  number-opposite-gender: Các số từ ba đến mười mang đuôi giống cái khi đi với danh từ giống đực, và bỏ đuôi đó khi đi với danh từ giống cái.
  subjunctive-for-future: Sau $1, việc chưa xảy ra dùng thức giả định, không dùng thì hiện tại hay tương lai thông thường.
  form-of-word: "$1 có một dạng riêng cho cách dùng này: $2."
  person-ending-on: Ở đây đuôi chỉ ngôi được gắn vào $1.
  subject-as-owner: Trong loại mệnh đề này, chủ ngữ được đánh dấu như chủ sở hữu, còn động từ mang đuôi sở hữu tương ứng.
  neutral-degree-word: Từ miêu tả đứng một mình thì gợi ý so sánh. $1 biến nó thành lời nhận xét bình thường, không nhất thiết có nghĩa là “rất”.
  sums-up-before-verb: $1 gộp lại mọi người, mọi vật hay mọi trường hợp nêu trước nó, và đứng trước động từ.
  result-reachable: Đứng giữa hành động và kết quả, $1 cho biết có đạt được kết quả đó hay không.
  word-needed: Cấu trúc này không thể thiếu $1.
  word-not-needed: Các từ khác đã đủ ý, nên $1 là thừa.
  fixed-pair: "$1 và $2 đi thành cặp: có từ này thì cần có từ kia."
  fixed-expression: $1 là cụm từ cố định. Hãy học cả cụm, đừng đổi từ hay đổi trật tự.
  verb-takes-preposition: $1 nối với phần bổ sung ý nghĩa cho nó bằng $2. Hãy học cả hai cùng nhau.
  verb-takes-direct-object: $1 đi thẳng với tân ngữ, không có từ nối ở giữa.
  word-for-this-sense: Nghĩa này cần dùng $1. Từ gần giống là $2 dùng trong trường hợp khác.
  form-needed: Cấu trúc này cần dạng gọi là $1.
  form-matches-speaker: Từ này tuỳ thuộc vào người nói, chẳng hạn là nam hay nữ.
  form-matches-listener: "Dạng từ phải hợp với người nghe: giới tính, số người và mức độ thân quen."
  negation-with: $1 làm loại câu này mang nghĩa phủ định.
  negation-around-verb: "Phủ định gồm hai phần: $1 đứng trước động từ, $2 đứng sau."
  question-with: Thêm $1 thì câu kể trở thành câu hỏi có hay không.
  question-by-intonation: Câu hỏi có thể giữ trật tự của câu kể. Chỉ ngữ điệu hoặc dấu chấm hỏi cho biết đó là câu hỏi.
  question-by-alternatives: Hỏi bằng cách nêu cả dạng khẳng định lẫn phủ định, như trong $1.
  have-with: "$1 cho biết ai đó có gì: chủ sở hữu là chủ ngữ, sự vật là tân ngữ."
  have-as-existence: Để nói ai có gì, hãy dùng $1 và nói rằng vật đó tồn tại ở chỗ người ấy hoặc dành cho người ấy.
  existence-with: $1 cho biết một vật tồn tại hoặc có ở nơi nào đó.
  absence-with: $1 cho biết một vật không có ở đó, hoặc ai đó không có vật ấy.
  like-with: Với $1, người thích là chủ ngữ, thứ họ thích là tân ngữ.
  liked-thing-is-subject: Với $1, chủ ngữ là thứ được thích hay được mong muốn, không phải người có cảm giác đó.
  want-with: $1 cho biết ai đó muốn có gì hay muốn làm gì.
  command-form: Để bảo ai làm gì, hãy dùng dạng mệnh lệnh của động từ. Không cần nêu người nghe.
  negative-command-with: Để bảo ai đừng làm gì, hãy dùng $1.
  suggestion-with: $1 dùng để rủ cùng làm việc gì.
  ability-with: $1 cho biết ai đó có khả năng làm việc gì.
  skill-or-possibility: $1 dùng cho kỹ năng đã học được, còn $2 dùng cho việc hoàn cảnh cho phép.
  past-with: $1 cho biết hành động đã xảy ra.
  past-negation-with: Để nói một việc đã không xảy ra, hãy dùng $1.
  future-with: $1 cho biết hành động sẽ xảy ra sau này.
  plan-with: $1 cho biết đây là việc ai đó định làm.
  progressive-with: $1 cho biết hành động đang diễn ra vào thời điểm được nói đến.
  simple-form-for-progress: Dạng động từ thông thường cũng dùng cho hành động đang diễn ra. Có thể thêm từ chỉ thời gian cho rõ.
  adverb-with: $1 biến từ miêu tả thành từ ngữ chỉ cách thức.
  comparative-with: $1 cho biết bên này hơn bên kia về một đặc điểm.
  than-with: $1 đánh dấu đối tượng dùng để so sánh.
  superlative-with: $1 chỉ ra đối tượng có đặc điểm ở mức cao nhất.
  equality-with: $1 cho biết hai người hay hai vật ngang nhau về một đặc điểm.
  necessity-with: $1 cho biết một việc bắt buộc phải làm.
  advice-with: $1 nêu một việc nên làm, chứ không bắt buộc.
  reason-with: $1 đánh dấu lý do. Vế còn lại nêu điều được giải thích.
  contrast-with: $1 nối hai ý, khi ý sau trái với điều mà ý trước gợi ra.
  consequence-with: $1 dẫn từ một sự việc đến hệ quả của nó.
  request-with: $1 biến mệnh lệnh thành lời đề nghị lịch sự.
  experience-with: $1 nói về việc ai đó đã từng trải qua điều gì trong đời hay chưa.
  already-with: $1 cho biết đến lúc này sự việc đã xảy ra, có thể sớm hơn dự kiến.
  still-with: $1 cho biết tình trạng vẫn tiếp diễn, không thay đổi.
  not-yet-with: $1 dùng khi một việc đến giờ chưa xảy ra nhưng vẫn được chờ đợi.
  that-clause-with: $1 biến cả một câu thành điều mà ai đó nói, nghĩ hay biết.
  when-with: $1 lấy một sự việc làm mốc thời gian cho sự việc khác.
  relative-with: $1 nối mệnh đề bổ nghĩa với danh từ, giúp xác định đang nói đến đối tượng nào.
  relative-word-form: Đại từ quan hệ hợp với danh từ được bổ nghĩa, nhưng biến cách theo vai trò của nó trong mệnh đề phụ.
  relative-by-verb-form: Dạng động từ $1 giúp cả mệnh đề bổ nghĩa cho danh từ mà không cần đại từ quan hệ.
  relative-correlative: $1 mở đầu mệnh đề bổ nghĩa, còn $2 nhắc lại nó trong mệnh đề chính.
  condition-with: $1 nêu một điều kiện có thể xảy ra thật. Vế còn lại nêu kết quả.
  unless-with: $1 nêu trường hợp duy nhất mà ý chính không còn đúng.
  as-long-as-with: $1 cho biết điều này còn đúng chừng nào điều kia còn đúng.
  background-and-event: $1 chỉ việc đang diễn ra, còn $2 chỉ sự việc xen vào lúc đó.
  before-with: "$1 đánh dấu hành động xảy ra sau: sự việc chính diễn ra trước nó."
  after-with: $1 đánh dấu hành động xong trước. Sự việc chính diễn ra sau đó.
  purpose-with: "$1 nêu mục đích của hành động: điều mà ai đó mong đạt được."
  purpose-for-other-with: "$1 nêu mục đích có chủ ngữ riêng: một người hành động để việc khác có thể xảy ra."
  reported-tense-shifts: Khi thuật lại lời đã nói trước đó, động từ lùi một thì về quá khứ.
  reported-tense-stays: Lời thuật lại giữ nguyên thì mà người nói đã dùng.
  indirect-question-with: $1 đánh dấu một câu hỏi được lồng trong câu khác.
  indirect-question-order: Câu hỏi lồng trong câu khác có trật tự như mệnh đề phụ, không như câu hỏi trực tiếp.
  ask-someone-with: $1 đánh dấu việc mà người khác được nhờ hay được bảo làm.
  duration-with: $1 cho biết sự việc kéo dài bao lâu.
  since-with: $1 tính thời gian từ lúc sự việc bắt đầu cho đến nay.
  past-habit-with: $1 nói về việc thường xảy ra trước đây, mà nay có thể không còn nữa.
  start-stop-with: $1 đi với một hành động để nói nó bắt đầu, tiếp tục hay dừng lại.
  become-with: $1 chỉ sự chuyển sang một trạng thái mới.
  passive-with: Với $1, câu nói về tác động mà người hay vật nhận lấy. Có thể không nêu người thực hiện.
  agent-with: $1 đánh dấu người thực hiện hành động, khi câu nói về đối tượng chịu tác động.
  people-in-general-with: $1 nói về việc mọi người nói chung vẫn làm, không chỉ riêng ai.
  possibility-with: $1 nêu một điều có thể đúng, nhưng không chắc chắn.
  deduction-with: $1 đánh dấu điều người nói suy ra từ bằng chứng.
  seeming-with: $1 nêu một ấn tượng mà không khẳng định đó là sự thật.
  too-much-with: $1 cho biết điều gì đó vượt quá mức phù hợp.
  enough-with: $1 cho biết điều gì đó đạt đến mức cần thiết.
  although-with: $1 thừa nhận một sự thật, nhưng ý chính vẫn đúng bất chấp điều đó.
  unreal-condition-with: $1 nêu một điều kiện chỉ có trong tưởng tượng, không đúng với thực tế.
  unreal-result-with: $1 cho biết điều sẽ xảy ra nếu tình hình khác đi.
  past-form-for-unreal: Dạng quá khứ ở đây chỉ điều xa rời thực tế, chứ không chỉ thời gian đã qua.
  wish-with: $1 diễn tả mong ước mọi chuyện khác với thực tế.
  unreal-past-with: $1 hình dung một quá khứ đã không xảy ra và không thể thay đổi được nữa.
  should-have-with: $1 nhìn lại điều đáng ra phải làm, ngụ ý thực tế đã diễn ra khác.
  have-done-with: $1 cho biết chủ ngữ thu xếp công việc, còn người khác thực hiện.
  causative-with: $1 cho biết người hay vật này khiến người hay vật khác hành động.
  permission-with: $1 cho biết ai đó được phép làm gì.
  degree-result-with: $1 nối một mức độ cao với kết quả mà nó dẫn đến.
  the-more-with: $1 đánh dấu một thay đổi, còn $2 đánh dấu thay đổi khác diễn ra tương ứng.
  in-step-with: $1 cho biết điều này thay đổi theo điều kia.
  earlier-past-with: $1 cho biết việc này đã xảy ra trước một thời điểm khác trong quá khứ.
  as-soon-as-with: $1 cho biết việc này xảy ra ngay sau việc kia.
  until-with: $1 đánh dấu mốc mà sự việc kéo dài đến.
  empty-negative: Với $1, động từ đi kèm từ phủ định, nhưng đó chỉ là một phần của cấu trúc, không phủ định gì cả.
  not-only-with: $1 cho biết ý thứ nhất chưa phải là tất cả, và $2 thêm một ý nữa.
  either-or-with: $1 nêu các lựa chọn, trong đó sẽ có một điều đúng.
  neither-nor-with: Với $1, từng khả năng được nêu lần lượt bị loại trừ.
  whose-with: $1 miêu tả người hay vật qua một thứ thuộc về người hay vật đó.
  where-clause-with: $1 miêu tả một nơi qua sự việc diễn ra ở đó.
  extra-information: Phần này chỉ nhân tiện nói thêm. Không có nó, ta vẫn biết đang nói về ai hay cái gì.
  instead-with: $1 đánh dấu điều bị bỏ đi để chọn điều khác.
  without-doing-with: $1 đánh dấu một hành động không xảy ra khi hành động chính diễn ra.
  preference-with: $1 cân nhắc hai lựa chọn và cho biết bên nào được ưa hơn.
  hearsay-with: $1 thuật lại điều người ta nói hay tin, mà không bảo đảm là đúng.
  demand-takes-form: Điều được khuyên hay yêu cầu chưa thành sự thật, nên động từ mang dạng gọi là $1.
  whereas-with: $1 đặt hai sự việc cạnh nhau để làm rõ sự khác biệt.
  despite-with: $1 nêu một trở ngại không làm thay đổi kết quả.
  even-if-with: $1 giả định một trường hợp và cho biết kết quả vẫn không đổi.
  single-out-with: "$1 làm nổi bật một phần của câu: chính là nó chứ không phải cái nào khác."
  lead-up-with: Phần có $1 gợi sự chờ đợi, phần còn lại của câu đưa ra ý mấu chốt.
  no-matter-with: "$1 để ngỏ mức độ hay lựa chọn: trường hợp nào thì kết quả cũng như nhau."
  whether-or-not-with: $1 bao quát cả hai khả năng và cho biết đằng nào kết quả cũng không đổi.
  mixed-condition: Vế điều kiện hình dung một quá khứ khác, vế kết quả cho biết khi đó hiện tại sẽ ra sao.
  past-deduction-with: $1 dựa vào điều biết được bây giờ để suy ra việc có lẽ đã xảy ra trước đó.
  accompanying-with: $1 đánh dấu hành động hay trạng thái diễn ra cùng lúc với hành động chính.
  shared-subject: Mệnh đề ngắn này không có chủ ngữ riêng. Nó dùng chung chủ ngữ với động từ chính.
  action-as-noun-with: $1 biến hành động thành danh từ, để có thể làm chủ ngữ hay tân ngữ.
  formal-link-with: $1 là cách nói trang trọng để nêu căn cứ hoặc vấn đề được bàn đến.
  tendency-with: $1 cho biết một việc thường xảy ra, nhưng không khẳng định lúc nào cũng vậy.
  partial-denial-with: $1 chỉ phủ định một phần hay một cách hiểu của nhận định. Phần còn lại vẫn có thể đúng.
  provided-with: "$1 đặt ra một yêu cầu: thoả thuận chỉ có hiệu lực khi yêu cầu đó được đáp ứng."
  in-case-with: $1 nêu một việc có thể xảy ra và nên đề phòng.
  otherwise-with: $1 dẫn vào điều sẽ xảy ra nếu không làm việc vừa nói.
  only-after-with: $1 nhấn mạnh rằng đến lúc đó sự việc mới xảy ra, không sớm hơn.
  as-if-with: $1 so sánh tình huống này với một tình huống tưởng tượng.
  just-as-with: "$1 nêu sự tương đồng: điều đúng ở trường hợp này cũng đúng ở trường hợp kia."
  let-alone-with: "$1 nối hai trường hợp: việc này còn khó thì việc kia càng không thể."
  far-from-with: $1 bác bỏ một nhận xét và ngụ ý điều ngược lại mới gần sự thật.
  not-so-much-with: $1 cân nhắc hai cách miêu tả, gạt một cách đi để chọn cách chính xác hơn.
  double-negative: Ở đây hai lần phủ định tạo thành ý khẳng định, mang sắc thái dè dặt hoặc nhấn mạnh.
  understatement-with: $1 là cách nói giảm, để người nghe tự hiểu một ý mạnh hơn nhiều.
  rhetorical-question: Câu hỏi này không chờ lời đáp. Nó nêu quan điểm bằng cách ngụ ý câu trả lời đã quá rõ.
  parallel-halves: Hai vế có cấu tạo giống nhau, nên những từ khác nhau càng nổi bật.
  formal-duty-with: Trong văn bản trang trọng, $1 quy định việc ai đó buộc phải làm.
  formal-right-with: Trong văn bản trang trọng, $1 nêu việc ai đó có quyền làm.
  remote-condition-with: $1 là cách nói trang trọng để nêu một trường hợp hiếm nhưng vẫn có thể xảy ra.
  extent-with: $1 nói về việc một điều đúng đến mức nào, chứ không phải có đúng hay không.
  deny-inference-with: $1 vẫn công nhận sự việc, nhưng bác bỏ kết luận mà người ta có thể rút ra từ đó.
  soften-with: $1 làm lời nói bớt thẳng thừng, dành chỗ cho ý kiến của người kia.
  tactful-refusal-with: $1 cho thấy lời từ chối là điều đáng tiếc hay do hoàn cảnh, chứ không phải vì không muốn.
  literary-form: $1 thuộc lối nói trang trọng hay văn chương. Lời nói hằng ngày dùng dạng đơn giản hơn.
  foreshadow-with: $1 đứng từ một thời điểm trong quá khứ để nói trước việc sẽ đến.
  nested-clauses: Mệnh đề này nằm trong mệnh đề kia. Mỗi mệnh đề giữ trật tự riêng và là một thành phần của mệnh đề lớn hơn.
  were-it-not-with: $1 giả định thiếu đi một điều, để cho thấy điều đó có tính quyết định.
  on-the-verge-with: $1 chỉ thời điểm ngay trước khi một việc xảy ra.
  nearly-with: $1 cho biết một việc suýt xảy ra nhưng đã không xảy ra.
  repeat-left-out: Những từ lặp lại được lược bỏ. Người nghe tự hiểu nhờ vế còn lại.
  stand-in-word: $1 thay cho những từ đã nói, để khỏi phải lặp lại.
  former-latter-with: Trong hai điều vừa nêu, $1 chỉ điều thứ nhất, $2 chỉ điều thứ hai.
  respectively-with: "$1 ghép hai dãy theo thứ tự: thứ nhất với thứ nhất, thứ hai với thứ hai."
  concede-return-with: $1 thừa nhận một ý, rồi $2 quay về điều người nói thật sự muốn nói.
  all-the-more-with: $1 cho biết có một lý do khiến điều gì đó càng mạnh hơn bình thường.
  verb-partner-position: "Tiền tố hoặc từ gắn liền với động từ thường đứng ngay trước nó. Khi có phủ định, từ được nhấn mạnh hoặc mệnh lệnh, nó chuyển ra sau động từ."
  verb-marks-definite-object: "Động từ có hai bộ đuôi: một bộ dùng với tân ngữ xác định, bộ kia dùng với tân ngữ khác hoặc khi không có tân ngữ."
  verb-after-clitics: "Các từ ngắn, không mang trọng âm đứng vào vị trí cố định trước, rồi mới đến động từ."
