action.continue: Tiếp tục
action.back: Quay lại
action.close: Đóng
action.cancel: Huỷ
action.retry: Thử lại
action.skip: Bỏ qua
action.start: Bắt đầu
action.listen: Nghe
action.listen-slowly: Nghe chậm
action.clear-search: Xoá tìm kiếm
action.home: Về lộ trình
state.loading: Đang tải…
state.no-results: Không tìm thấy. Hãy thử cách viết khác.

role.subject: Chủ ngữ
role.verb: Động từ
role.object: Tân ngữ
role.complement: Bổ ngữ
role.time: Thời gian
role.place: Nơi chốn
role.receiver: Người nhận
role.topic: Chủ đề
role.experiencer: Người liên quan
role.manner: Cách thức, lý do
role.link: Từ nối
role.other: Khác

context.by: "{{who}} nói"
context.to: với {{who}}
context.about: về {{who}}
context.female: "{{name}} (nữ)"
context.male: "{{name}} (nam)"
context.a-man: một người đàn ông
context.a-woman: một người phụ nữ
context.men: vài người đàn ông
context.women: vài người phụ nữ
context.a-group: một nhóm người
context.familiar: thân mật
context.polite: lịch sự
context.inclusive: “chúng ta”, gồm cả người nghe
context.exclusive: “chúng tôi”, không gồm người nghe

gloss.here: "{{literal}}, ở đây: {{sense}}"
why.now.first: Ở đây phần này đứng đầu.
why.now.last: Ở đây phần này đứng cuối.
why.now.after: Ở đây phần này đứng sau {{phrase}}.
why.usual.first: Thường thì nó đứng đầu.
why.usual.last: Thường thì nó đứng cuối.
why.usual.after: Thường thì nó đứng sau {{phrase}}.

route.title: Ghép từ thành câu
route.source: Tôi nói
route.target: Tôi đang học
route.search: Tìm ngôn ngữ
route.same: Hãy chọn hai ngôn ngữ khác nhau để tiếp tục.

level.title: Bạn muốn bắt đầu từ đâu?
level.skipping: Các cấp độ trước sẽ được đánh dấu là đã bỏ qua. Bạn vẫn có thể quay lại học.
level.start: Bắt đầu từ {{level}}
level.A1.name: Nhập môn
level.A1.can: Tôi nói được những điều đơn giản về bản thân và cuộc sống hằng ngày.
level.A2.name: Sơ cấp
level.A2.can: Tôi có thể kể chuyện đã qua, nói về dự định và nêu lý do.
level.B1.name: Trung cấp
level.B1.can: Tôi có thể nối các ý, nêu điều kiện và thuật lại lời người khác.
level.B2.name: Trung cao cấp
level.B2.can: Tôi có thể nêu giả định, bày tỏ sự tiếc nuối và lập luận.
level.C1.name: Cao cấp
level.C1.can: Tôi có thể nhấn mạnh, nhận định thận trọng và thương lượng.
level.C2.name: Thành thạo
level.C2.can: Tôi biết nói mỉa, nói khéo và dùng văn phong trang trọng hay văn chương.

placement.offer: Chưa chắc? Hãy thử năm câu
placement.pass: Tôi không biết
placement.result: Bạn nên bắt đầu từ {{level}}
placement.score: "Số câu đúng: {{right}}/{{total}}"
placement.other: Chọn cấp độ khác

path.power: Năng lực ghép câu
path.due: mục cần ôn
path.growing: "Mẫu câu đang luyện: {{number}}"
path.level-share: "Mẫu câu {{level}} đã thạo: {{done}}/{{total}}"
path.resume: Tiếp tục · bước {{step}}/{{total}}
path.free-units: Ba bài A1 đầu tiên được miễn phí.
path.show-free: Xem ngay
path.change-route: Đổi ngôn ngữ

status.locked: Chưa mở
status.premium: Premium
status.available: Đã mở
status.in-progress: Đang học
status.completed: Đã xong
status.skipped: Đã bỏ qua

unit.locked: Hãy học xong bài trước để mở bài này.
unit.leave: Lưu và thoát
unit.progress: Tiến độ
unit.review: Ôn tập cuối bài
unit.complete: Hoàn thành bài học!
unit.level-complete: Hoàn thành cấp độ {{level}}!
unit.accuracy: Độ chính xác
unit.sentences: Câu
unit.words: Từ
unit.learned: Bạn đã luyện
unit.almost: Sắp được rồi
unit.almost-why: Bạn cần đạt {{needed}} để hoàn thành bài này. Ôn thêm một lần sẽ giúp bạn nhớ lâu hơn.
unit.review-again: Ôn lại

match.title: Nối các từ
match.right: Nối đúng rồi.
match.wrong: Hai từ này không khớp.

pattern.title: Mẫu câu mới
pattern.shape: Cấu trúc
pattern.example: Ví dụ

build.title: Ghép thành câu
build.answer: Câu của bạn
build.bank: Thẻ từ
build.check: Kiểm tra
build.hint: Gợi ý
build.hint-step: Gợi ý {{step}}/3
build.hint-role: "Phần tiếp theo: {{role}}"
build.hint-placed: Thẻ tiếp theo là {{word}}.
build.hint-done: Đã đủ rồi. Hãy kiểm tra câu của bạn.
build.hint-extra: Câu kết thúc trước {{word}}.
build.right: Chính xác!
build.wrong: Chưa đúng
build.wrong-at: Hãy xem lại vị trí {{position}}.
build.missing: Câu vẫn còn thiếu từ.
build.tries: "Số lần thử còn lại: {{number}}"
build.solution: Đây là đáp án
build.placed: Đã đặt {{word}}.
build.removed: Đã bỏ {{word}}.
build.insert: Chèn vào trước {{word}}
build.tip: Nhấn giữ một thẻ để xem nghĩa. Chạm vào giữa hai thẻ để chèn thẻ vào đó.
build.object: Tôi đã trả lời đúng
build.objected: Đã ghi nhận. Câu này sẽ không bị tính là sai và được lưu trong Cài đặt.

type.title: Gõ câu này
type.by-reading: Bạn cũng có thể gõ bằng chữ La-tinh.
type.show-tiles: Hiện thẻ từ
type.accents: "Chú ý chính tả: {{word}}"
type.other-form: "{{typed}} là một dạng khác. Hãy xem kỹ các dấu."
type.other-word: Câu này dùng từ khác chứ không dùng {{typed}}, nên câu của bạn chưa được chấm. Hãy thử lại hoặc hiện thẻ từ.

listen.title: Ghép câu bạn nghe được
listen.cannot: Giờ không nghe được

find.title: "Chạm vào phần này: {{role}}"

xray.button: Soi câu
xray.title: Soi cấu trúc câu
xray.meaning: Nghĩa
xray.why: Vì sao đứng ở đây
xray.unsaid: Nên biết
xray.also: Cũng đúng
xray.more: Xem thêm
xray.clause.main: Mệnh đề chính
xray.clause.adverbial: Mệnh đề phụ
xray.clause.relative: Mệnh đề bổ nghĩa

word.form: Dạng từ điển
word.sentences: Các câu có từ này

correct.title: Chạm vào chỗ sai
correct.choose: Chọn cách sửa đúng
correct.not-here: Chỗ đó đúng rồi. Hãy tìm lại.

story.title: Truyện
story.tip: Chạm vào một câu để xem bản dịch và soi cấu trúc.
story.question: Câu hỏi {{number}}/{{total}}
story.translate: Xem bản dịch
story.reread: Đọc lại truyện

speak.title: Đọc to câu này
speak.record: Ghi âm
speak.stop: Dừng
speak.play: Nghe lại
speak.recording: Đang ghi âm… tối đa 15 giây
speak.private: Bản ghi âm chỉ lưu trên thiết bị này và sẽ bị xoá khi bạn thoát ứng dụng.
speak.reason: Micrô giúp bạn ghi âm một câu rồi tự nghe lại. Bản ghi âm không bao giờ được gửi ra khỏi thiết bị.
speak.denied: Micrô đang tắt
speak.open-settings: Mở cài đặt
speak.browser-steps: Hãy cho phép trang này dùng micrô trong cài đặt trình duyệt rồi thử lại.
speak.failed: Không ghi âm được. Hãy thử lại.
speak.no-voice: Thiết bị chưa có giọng đọc cho ngôn ngữ này. Bạn có thể thêm trong phần cài đặt chuyển văn bản thành giọng nói.

review.title: Ôn tập
review.empty: Chưa có gì cần ôn — lần ôn tới lúc {{time}}
review.none-yet: Chưa có gì để ôn. Những gì bạn học trong bài sẽ xuất hiện lại ở đây.
review.weakest: Luyện các mẫu câu còn yếu
review.done: Đã ôn xong!
review.remaining: "Còn cần ôn: {{number}}"
review.more: Ôn tiếp

words.title: Từ vựng
words.search: Tìm từ
words.empty: Những từ bạn học sẽ được lưu ở đây.
words.first-unit: Học bài đầu tiên
words.strength: Độ nhớ {{box}}/5
words.due-now: Cần ôn ngay
words.due: "Lần ôn tới: {{date}}"

patterns.title: Mẫu câu
patterns.search: Tìm mẫu câu
patterns.practice: Luyện mẫu này
patterns.mastered: Đã thạo
patterns.growing: Đang luyện
patterns.new: Chưa học

progress.title: Tiến độ
progress.power-how: Bạn thạo một mẫu câu khi nhớ được cả năm câu của mẫu đó qua nhiều ngày. Cấp độ càng cao, điểm năng lực càng nhiều.
progress.mastered: Mẫu câu đã thạo
progress.units: Bài đã hoàn thành
progress.of: "{{done}}/{{total}}"
progress.days: 30 ngày qua
progress.streak_other: "{{count}} ngày liên tiếp"
progress.studied: "Số ngày có học: {{number}}"

paywall.title: Mở toàn bộ khoá học
paywall.levels: Tất cả các bài, từ A1 đến C2
paywall.routes: Mọi ngôn ngữ, học theo chiều nào cũng được
paywall.offline: Không cần mạng, không quảng cáo, không cần tài khoản
paywall.plan: Premium theo năm
paywall.price: "{{price}} mỗi năm"
paywall.trial_other: Miễn phí {{count}} ngày, sau đó {{price}} mỗi năm.
paywall.renewal: Gói đăng ký tự gia hạn hằng năm cho đến khi bạn huỷ. Để không bị tính phí, hãy huỷ trong tài khoản cửa hàng ít nhất 24 giờ trước khi hết năm đăng ký hoặc hết thời gian dùng thử.
paywall.unavailable: Chưa lấy được giá
paywall.buy: Mua
paywall.restore: Khôi phục gói đã mua
paywall.manage: Quản lý gói đăng ký
paywall.nothing: Không tìm thấy gói đăng ký còn hiệu lực
paywall.pending: Giao dịch của bạn đang chờ duyệt. Premium sẽ mở ngay khi cửa hàng xác nhận.
paywall.failed: Cửa hàng không thể hoàn tất yêu cầu.
paywall.active: Premium đã kích hoạt
paywall.privacy: Chính sách quyền riêng tư
paywall.terms: Điều khoản sử dụng

settings.title: Cài đặt
settings.routes: Ngôn ngữ của bạn
settings.routes-note: Mỗi cặp ngôn ngữ có tiến độ riêng.
settings.add-route: Thêm ngôn ngữ
settings.level: Cấp độ bắt đầu
settings.theme: Giao diện
settings.theme.light: Sáng
settings.theme.dark: Tối
settings.theme.colourful: Rực rỡ
settings.learning: Học tập
settings.speaking: Bài luyện nói
settings.readings: Hiện phiên âm phía trên từ
settings.typing: Gõ các câu đã thuộc khi ôn tập
settings.listening: Bài luyện nghe khi ôn tập
settings.tile-speech: Đọc thẻ từ khi chạm vào
settings.rate: Tốc độ đọc
settings.slower: Chậm hơn
settings.faster: Nhanh hơn
settings.data: Dữ liệu của bạn
settings.reset: Đặt lại tiến độ
settings.reset-ask: Đặt lại tiến độ của cặp ngôn ngữ này?
settings.reset-note: Các bài đã học, mục ôn tập và từ vựng của cặp này sẽ bị xoá. Không thể hoàn tác.

objections.title: Những câu bạn cho là đúng
objections.note: Chúng chỉ lưu trên thiết bị này, trừ khi bạn xuất ra.
objections.export: Xuất danh sách
objections.clear: Xoá danh sách

backup.export: Xuất bản sao lưu
backup.import: Nhập bản sao lưu
backup.anki: Xuất các câu sang Anki
backup.ask: Thay tiến độ hiện tại bằng bản sao lưu này?
backup.made: Đã lưu vào {{date}}
backup.summary: "Bài đã hoàn thành: {{units}} · Mục ôn tập: {{items}}"
backup.warning: Toàn bộ tiến độ trên thiết bị này sẽ bị thay thế. Bản sao lưu không bao gồm Premium.
backup.confirm: Thay thế
backup.done: Đã nhập bản sao lưu.
backup.cut-off: Bản sao lưu này bị thiếu hoặc hỏng. Dữ liệu không thay đổi.
backup.foreign: Tệp này không phải là bản sao lưu của ứng dụng. Dữ liệu không thay đổi.
backup.newer: Bản sao lưu này thuộc phiên bản mới hơn. Hãy cập nhật ứng dụng trước. Dữ liệu không thay đổi.
backup.too-large: Tệp này lớn hơn 20 MB nên không thể là bản sao lưu. Dữ liệu không thay đổi.
backup.failed: Không thể mở hoặc lưu tệp.

about.title: Giới thiệu
about.version: Phiên bản {{version}}
about.privacy: Quyền riêng tư
about.privacy-text: Ứng dụng không có tài khoản, quảng cáo hay công cụ theo dõi. Tiến độ và bản ghi âm của bạn chỉ nằm trên thiết bị này, không được sao lưu lên đám mây. Để chuyển tiến độ sang máy khác, hãy xuất bản sao lưu trong Cài đặt.
about.course: Khoá học được soạn thế nào
about.course-text: Khoá học do các mô hình ngôn ngữ AI biên soạn và rà soát. Chưa có người bản ngữ nào kiểm tra, nên có thể còn sai sót.
about.checked: Mức độ kiểm tra của từng ngôn ngữ
about.reviews: "Số lần mô hình độc lập rà soát: {{number}}"
about.blind-solve: Một mô hình khác đã làm thử một số bài tập mà không xem đáp án.
about.spelled: Chính tả đã được đối chiếu với từ điển.
about.not-spelled: Chưa có từ điển đáng tin cậy để kiểm tra chính tả.
about.least-checked: "Các ngôn ngữ được kiểm tra ít nhất: {{languages}}"
about.licences: Giấy phép
about.licences-text: Nội dung khoá học là của riêng ứng dụng. Ứng dụng được xây dựng bằng các sản phẩm mã nguồn mở sau.

storage.save-failed: Không lưu được tiến độ. Hãy giải phóng bớt dung lượng rồi thử lại.
storage.blocked: Trình duyệt này chặn lưu trữ, nên tiến độ sẽ mất khi bạn đóng trình duyệt.
storage.damaged: Một phần tiến độ đã lưu bị hỏng
storage.damaged-text: Bạn có thể học tiếp với phần còn đọc được, hoặc bắt đầu lại. Chưa có gì bị xoá.
storage.keep: Giữ phần còn đọc được
storage.reset-keep-route: Đặt lại nhưng giữ ngôn ngữ
storage.reset-all: Đặt lại tất cả
storage.newer: Tiến độ của bạn được lưu bằng phiên bản mới hơn. Hãy cập nhật ứng dụng để tiếp tục. Dữ liệu không thay đổi.

error.title: Đã xảy ra lỗi
error.text: Tiến độ đã lưu của bạn vẫn an toàn.
error.not-found: Trang này không tồn tại.
error.pack: Không tải được ngôn ngữ này.
