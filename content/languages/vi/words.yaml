mia: Mia
ms-novak: cô Novak
nina: Nina
sara: Sara
leo: Leo
mr-silva: ông Silva
omar: Omar
tom: Tom
cairo: Cairo
canada: Canada
india: Ấn Độ
paris: Paris
tokyo: Tokyo
a-few: vài
a-little: một ít
about: về
about-to: sắp
across: xuyên
after: sau
against: chống lại
ago: cách đây
all: tất cả
along: dọc theo
also: cũng
although: mặc dù
among: trong số
and: và
any: bất kỳ
anyone: bất cứ ai
anything: bất cứ thứ gì
anything-but: chẳng hề
around: quanh
as: như
as-if: như thể
as-long-as: miễn là
as-soon-as: ngay khi
at: ở
because: vì
because-of: vì
before: trước
behind: đằng sau
between: giữa
both: cả hai
but: nhưng
but-rather: mà
by: bằng
congratulations: chúc mừng
despite: bất chấp
down: xuống
during: trong lúc
each-other: nhau
eight: tám
either: hoặc
enough: đủ
even: ngay cả
even-if: cho dù
every: mỗi
everyone: mọi người
everything: mọi thứ
excuse-me: xin lỗi
far-from: chẳng những không
few: ít
five: năm
for: cho
for-duration: trong
forty: bốn mươi
four: bốn
from: từ
he: anh ấy
her: của cô ấy
his: của anh ấy
how: thế nào
how-long: bao lâu
how-many: mấy
how-much: bao nhiêu
however: tuy nhiên
i: tôi
if: nếu
in: trong
in-accordance-with: theo
in-case: phòng khi
in-front: phía trước
in-terms-of: xét về
in-view-of: căn cứ vào
instead-of: thay vì
into: vào
it: nó
its: của nó
judging-by: xét theo
just-as: cũng như
least: ít nhất
less: ít hơn
let-alone: nói gì đến
like-similar: giống như
little-amount: ít
many: nhiều
million: triệu
more: hơn
most: nhất
much: nhiều
my: của tôi
near: gần
neither: đều không
next-to: bên cạnh
nine: chín
no: không
no-matter: dù
no-sooner: vừa mới
nobody: không ai
none: không có
nor: cũng không
not: không
nothing: không gì cả
oclock: giờ
of: của
on: trên
on-condition-that: với điều kiện
one: một
one-general: người ta
only: chỉ
or: hoặc
other: khác
otherwise: nếu không
our: của chúng tôi
out: ra
outside-of: bên ngoài
over: phía trên
owing-to: do
own: của chính mình
please: làm ơn
plenty: rất nhiều
provided-that: miễn là
self: mình
several: một số
she: cô ấy
since: từ
six: sáu
so: nên
so-degree: đến thế
so-that: để
some: một ít
someone: ai đó
something: điều gì đó
sorry: xin lỗi
such: như vậy
ten: mười
than: hơn
thank-you: cảm ơn
that: đó
that-clause: rằng
their: của họ
then: sau đó
they: họ
thirty: ba mươi
this: này
three: ba
through: qua
throughout: suốt
thus: như vậy
to: đến
too: quá
toward: về phía
twelve: mười hai
twenty: hai mươi
two: hai
under: dưới
unless: trừ khi
until: cho đến khi
up: lên
very: rất
we: chúng tôi
what: gì
whatever: bất cứ điều gì
when: khi nào
when-link: khi
where: ở đâu
where-from: từ đâu
where-link: nơi
where-to: đến đâu
whereas: trong khi
wherever: bất cứ đâu
whether: liệu
which: nào
whichever: bất cứ cái nào
while: trong khi
who: ai
whoever: bất cứ ai
whose: của ai
whose-link: mà có
why: tại sao
with: với
with-all-due-respect: xin mạn phép
with-regard-to: liên quan đến
within: trong vòng
without: mà không
yes: vâng
you: bạn
you-plural: các bạn
your: của bạn
abhor: chúa ghét
accept: chấp nhận
accrue: phát sinh
act: hành động
add: thêm
adhere: tuân thủ
admire: khâm phục
admit: thừa nhận
adore: mê
affect: ảnh hưởng
afford: đủ tiền
agree-consent: đồng ý
alleviate: làm dịu
allot: dành
analyze: phân tích
announce: thông báo
answer: trả lời
apologize: xin lỗi
appear: xuất hiện
appreciate: cảm kích
argue: cãi nhau
arise: nảy sinh
arrest: bắt giữ
arrive: đến
ask: hỏi
ask-for: xin
ask-request: nhờ
attack: tấn công
attend: dự
attract: thu hút
automate: tự động hoá
avoid: tránh
babysit: trông trẻ
bake: nướng
bark: sủa
be: là
become: trở thành
beg: nài nỉ
begin: bắt đầu
believe: tin
belong: thuộc về
bequeath: di tặng
blame: đổ lỗi
blow: thổi
boil: luộc
book-verb: đặt
borrow: mượn
break-down: hỏng
break-intransitive: gãy
bring: mang
brood: trăn trở
build: xây dựng
burn: làm cháy
burn-intransitive: cháy
buy: mua
call: gọi điện
call-name: gọi
calm-verb: dỗ
can: có thể
cancel: huỷ
carry: mang vác
catch: bắt
catch-fire: bốc cháy
catch-transport: kịp
cause: gây ra
celebrate: ăn mừng
change: thay đổi
change-intransitive: thay đổi
change-mind: đổi ý
charge-battery: sạc
cheat-swindle: lừa
check: kiểm tra
chew: nhai
choose: chọn
chop: thái
clap: vỗ tay
clean-verb: lau dọn
clear-disperse: tan
climb: leo
close: đóng
clutch: nắm chặt
collaborate: cộng tác
collect: sưu tầm
collide: va chạm
come: đến
commute: đi làm
compare: so sánh
complain: phàn nàn
complicate: làm phức tạp
comply: tuân thủ
concede: công nhận
concentrate: tập trung
conclude: kết luận
condone: dung túng
confess: thú nhận
confide: tâm sự
confirm: xác nhận
confuse-mix-up: nhầm
consider: cân nhắc
consider-regard: coi
consult: hỏi ý kiến
contain: chứa
continue: tiếp tục
cook: nấu
cooperate: hợp tác
cost: có giá
cough: ho
crawl: bò
create: tạo
creep: rón rén
criticize: chê bai
cross: đi qua
cry: khóc
cut: cắt
damage-verb: làm hỏng
dance: khiêu vũ
daydream: mơ màng
deceive: lừa dối
decide: quyết định
decline: từ chối
decorate: trang trí
deliver: giao
demand: đòi
demolish: phá dỡ
depend: phụ thuộc
deprive: tước mất
descend: xuống
describe: miêu tả
design-verb: thiết kế
destroy: phá
die: chết
diminish: vơi đi
dine: dùng bữa
disappear: biến mất
discover: phát hiện
discuss: thảo luận
disperse: giải tán
do: làm
donate: tặng
draw: vẽ
drink: uống
drive: lái xe
drown: chết đuối
dye: nhuộm
eat: ăn
ebb: rút
echo-verb: vang vọng
edit: biên tập
emulate: noi theo
end-verb: kết thúc
enter: vào
estimate: ước tính
evoke: gợi lại
exaggerate: nói quá
examine: xem xét
excuse-verb: bào chữa
exist: có
exit: đi ra
expect: dự kiến
expire: hết hạn
explain: giải thích
express: bày tỏ
fabricate: bịa ra
fail: thất bại
fail-to: không làm
fall: ngã
fall-asleep: ngủ thiếp đi
fear-verb: sợ
feed: cho ăn
feel: cảm thấy
feign: giả vờ
fight: vật lộn
finance-verb: cấp vốn
find: tìm thấy
finish: hoàn thành
finish-rank: xếp hạng
fish-verb: câu cá
fit: vừa
fix: sửa
flatter: nịnh
flicker: chập chờn
flourish: sinh sôi
fluctuate: biến động
fly: bay
follow: đi theo
follow-advice: làm theo
follow-logically: suy ra
forfeit: mất
forget: quên
forgive: tha thứ
formulate: diễn đạt
frown: cau mày
fry: rán
fulfill: thực hiện
gasp: há hốc miệng
gather: tụ tập
gaze: ngắm nhìn
get: nhận được
giggle: cười khúc khích
give: cho
gnaw: gặm
go: đi
go-out: ra ngoài
go-shopping: đi mua sắm
grab: nắm lấy
grow: tăng
grow-up: lớn lên
grumble: càu nhàu
haggle: mặc cả
hand-out: phát
hand-verb: đưa
hang: treo
happen: xảy ra
harm-verb: gây hại
hate: ghét
have: có
hear: nghe thấy
help: giúp
herald: báo hiệu
hesitate: do dự
hinder: cản trở
hire: tuyển
hit: đánh
hold: cầm
hold-event: tổ chức
honk: bấm còi
huddle: co cụm
hug: ôm
hunt: săn mồi
hurt-injure: làm đau
identify: xác định
ignore: bỏ qua
include: bao gồm
influence-verb: tác động
inherit: thừa hưởng
insist: nhất quyết yêu cầu
inspire: truyền cảm hứng
interrupt: ngắt lời
interview-verb: phỏng vấn
invite: mời
iron-verb: ủi
itch: ngứa
keep: giữ
keep-store: cất
kiss: hôn
knit: đan
know: biết
know-person: quen
lack: thiếu
lament: than tiếc
land-verb: hạ cánh
last-verb: kéo dài
laugh: cười
lead-to: dẫn đến
learn: học
leave: rời
leave-behind: để lại
leave-in-state: khiến
lend: cho mượn
let: cho phép
lie: nằm
like: thích
listen: nghe
live: sống
lock: khoá
look: nhìn
look-for: tìm
look-seem: trông
lose: mất
lose-game: thua
love: yêu
maintain: giữ gìn
make: làm
manage: xoay xở được
march-verb: hành quân
may: có thể
may-allowed: được phép
mean: có nghĩa
measure: đo
mediate: hoà giải
meet: gặp
meet-satisfy: đáp ứng
melt: tan chảy
mention: nhắc đến
misplace: để lạc
miss: lỡ
miss-event: bỏ lỡ
misunderstand: hiểu nhầm
move: cử động
multiply: nhân lên
must: phải
must-deduction: chắc hẳn
need: cần
neglect: bỏ bê
nod: gật đầu
notice: nhận thấy
obey: tuân theo
offend: làm mất lòng
offer: đề nghị
open: mở
order: đặt
outweigh: lớn hơn
overestimate: đánh giá quá cao
oversee: giám sát
own-verb: sở hữu
pack: xếp
paint: sơn
pass: đi ngang
pass-exam: đỗ
pay: trả
peel: gọt
perch: đậu
pin-verb: cài
plan-verb: định
play: chơi
play-music: chơi
plummet: lao dốc
plunge: lao
portray: khắc hoạ
postpone: hoãn
pounce: vồ
pound-beat: đập thình thịch
practice-verb: luyện tập
praise: khen
prefer: thích hơn
prepare: chuẩn bị
press: nhấn
print: in
prolong: kéo dài
promise: hứa
pronounce: phát âm
protect: bảo vệ
prove: chứng minh
provoke: làm dấy lên
publish: xuất bản
pull: kéo
push: đẩy
put: đặt
rain-verb: mưa
raise: tăng
raise-question: đặt ra
reach: đến
read: đọc
realize: nhận ra
reassure: trấn an
rebuild: xây lại
rebuke: khiển trách
receive: nhận được
recognize: nhận ra
recommend: khuyên
reduce: giảm
refund-verb: hoàn lại
refuse: từ chối
register: đăng ký
regret: tiếc
reject: bác bỏ
relax: thư giãn
rely: dựa
remain: vẫn còn
remember: nhớ
reminisce: ôn lại
remove: loại bỏ
renew: gia hạn
renovate: sửa sang
rent-verb: thuê
repair: sửa
repay: hoàn trả
reply: trả lời
report-verb: đưa tin
require: yêu cầu
rescue: cứu
resent: oán giận
resign: nghỉ việc
respect-verb: tôn trọng
respond: đáp lại
return: trở về
revise: điều chỉnh
ring-verb: reo
rise: tăng
rub: dụi
ruin: làm hỏng
rumble: kêu ầm ầm
run: chạy
run-away: bỏ chạy
rush-in: xộc vào
rustle: sột soạt
sacrifice-verb: hy sinh
sail: đi thuyền
save: cứu
save-economize: tiết kiệm
save-money: để dành
say: nói
scrutinize: rà soát
search: tìm
search-through: lục
see: thấy
seem: có vẻ
sell: bán
send: gửi
serve: phục vụ
set-clock: chỉnh
share: chia sẻ
shave: cạo râu
shimmer: lấp lánh
should: nên
shout: hét
show: cho xem
shrink: giảm
sigh: thở dài
sign: ký
sing: hát
singe: cháy sém
sink-verb: chìm
sit: ngồi
sit-down: ngồi xuống
skew: làm sai lệch
sleep: ngủ
smell: có mùi
smile: mỉm cười
snore: ngáy
solve: giải quyết
sound-verb: nghe
speak: nói
speculate: suy đoán
spend: tiêu
spend-time: dành
sprout: nảy mầm
squander: phung phí
stand: đứng
stand-up: đứng dậy
stare: nhìn chằm chằm
start: bắt đầu
stay: ở lại
steal: ăn trộm
step-verb: giẫm
stipulate: quy định
stir: khuấy
stop: dừng
stop-doing: thôi
study: học
submit: nộp
subsidize: tài trợ
substantiate: chứng minh
succeed: thành công
succumb: đầu hàng
suffer: chịu đựng
suffice: đủ
suggest: gợi ý
support: ủng hộ
survive: sống sót
suspect: nghi
swap: đổi
sweep: quét
swim: bơi
take: lấy
take-medicine: uống
take-out: lấy ra
take-part: tham gia
take-somewhere: đem
take-time: mất
take-transport: đi
talk: nói chuyện
taste-verb: nếm
teach: dạy
teem: đầy ắp
tell: nói
tell-instruct: bảo
tend: có xu hướng
test-verb: kiểm chứng
thank: cảm ơn
think: nghĩ
throw: ném
tidy-verb: dọn dẹp
tie: buộc
touch: chạm
translate: dịch
travel: đi du lịch
treat-medically: chữa trị
trust: tin
try: cố
try-on: mặc thử
turn: rẽ
turn-back: quay lại
turn-off: tắt
turn-out: hoá ra
underestimate: đánh giá thấp
understand: hiểu
unpack: dỡ
unplug: rút phích cắm
unravel: giải mã
update: cập nhật
use: dùng
value-verb: trân trọng
vanish: biến mất
vindicate: chứng minh là đúng
visit: thăm
wait: đợi
wake-up: thức dậy
walk: đi bộ
want: muốn
warn: cảnh báo
wash: rửa
waste: lãng phí
watch: xem
weaken: làm suy yếu
wear: mặc
whisper: nói thầm
win: thắng
wish: ước
withdraw: rút
wonder: băn khoăn
work: làm việc
work-function: hoạt động
worry: lo
worry-someone: khiến lo ngại
write: viết
yawn: ngáp
ability: khả năng
accident: tai nạn
accountant: kế toán
accuracy: độ chính xác
address: địa chỉ
admirer: người thầm mến
advantage: ưu điểm
advertising: quảng cáo
advice: lời khuyên
afternoon: buổi chiều
agility: sự nhanh nhẹn
agreement: thoả thuận
airline: hãng hàng không
airport: sân bay
alarm-clock: đồng hồ báo thức
amateur: dân nghiệp dư
amazement: sự kinh ngạc
amount: lượng
animal: con vật
ankle: cổ chân
annex: khu nhà phụ
anniversary: kỷ niệm
anonymity: ẩn danh
answer-noun: câu trả lời
anthology: tuyển tập
anthropology: nhân học
apartment: căn hộ
apology: lời xin lỗi
applause: tràng pháo tay
apple: táo
appliance: thiết bị điện
applicant: người nộp đơn
application: đơn
appointment: lịch hẹn
apprentice: thợ học việc
apprenticeship: khoá học nghề
april: tháng Tư
aptitude: năng khiếu
architect: kiến trúc sư
architecture: kiến trúc
area: khu vực
argument-quarrel: cuộc tranh cãi
armchair: ghế bành
army: đội quân
article: bài báo
artifact: cổ vật
artist: hoạ sĩ
assistant: trợ lý
attention: sự chú ý
audience: khán giả
authenticity: tính xác thực
author: tác giả
back-body: lưng
backpack: ba lô
backup: bản sao lưu
bag: túi
baker: thợ làm bánh
bakery: tiệm bánh
balcony: ban công
bank: ngân hàng
banker: chủ ngân hàng
basement: tầng hầm
basket: giỏ
bathroom: phòng tắm
beach: bãi biển
beard: râu
bed: giường
bedroom: phòng ngủ
bee: ong
beginner: người mới học
beginning: lúc đầu
behavior: hành vi
bell: chuông
belongings: đồ đạc
bench: ghế băng
beneficiary: người thụ hưởng
bestseller: sách bán chạy
bicycle: xe đạp
bill: hoá đơn
biodiversity: đa dạng sinh học
biology: sinh học
birthday: sinh nhật
blanket: chăn
blister: vết phồng rộp
boat: thuyền
body: cơ thể
bone: xương
book: sách
booking: đặt chỗ
border: biên giới
boss: sếp
bottle: chai
bottom: đáy
bouquet: bó hoa
bowl: bát
box: hộp
bracelet: vòng tay
branch: cành cây
bread: bánh mì
breakfast: bữa sáng
brevity: sự ngắn gọn
bribe: hối lộ
bridge: cầu
brochure: tờ gấp
budget: ngân sách
building: toà nhà
burglar: tên trộm
bus: xe buýt
butter: bơ
button: nút
buyer: bên mua
cabbage: bắp cải
cable: dây điện
cafe: quán cà phê
cake: bánh ngọt
calamity: thảm hoạ
calculation: phép tính
campaign: chiến dịch
candidate: ứng viên
candle: nến
canoe: xuồng
car: ô tô
carpenter: thợ mộc
carrot: cà rốt
case: trường hợp
castle: lâu đài
cat: mèo
cave: hang động
ceiling: trần
celebrity: người nổi tiếng
cellar: hầm
cello: đàn cello
century: thế kỷ
chair: ghế
change-noun: sự thay đổi
chapter: chương
character-story: nhân vật
cheese: phô mai
cherry: anh đào
chess: cờ vua
child: đứa trẻ
chimney: ống khói
chocolate: sô cô la
circle: vòng tròn
claim-noun: nhận định
classroom: lớp học
client: khách hàng
climate: khí hậu
clinic: phòng khám
clock: đồng hồ
closet: tủ quần áo
closing-time: giờ đóng cửa
coal: than đá
coast: vùng biển
coat: áo khoác
coffee: cà phê
cold-noun: cái lạnh
collaboration: sự hợp tác
collapse-noun: sự sụp đổ
colleague: đồng nghiệp
collection: bộ sưu tập
color: màu sắc
commodity: món hàng
communication: sự giao tiếp
community: cộng đồng
companionship: sự bầu bạn
company: công ty
compensation: tiền bồi thường
competition: cuộc thi
complaint: khiếu nại
concern: mối quan tâm
concert: buổi hoà nhạc
conductor: nhạc trưởng
conference: hội nghị
conference-room: phòng họp
confidence: sự tự tin
conjecture: phỏng đoán
consternation: sự hoảng hốt
constraint: hạn chế
consultation: tham vấn
contest: cuộc thi
contract: hợp đồng
contractor: nhà thầu
cook-noun: đầu bếp
cookie: bánh quy
cooking: nấu ăn
copy: bản sao
copy-imitation: bản sao chép
corner: góc phố
corporation: tập đoàn
correlation: mối tương quan
cost-noun: chi phí
cottage: nhà nhỏ ở quê
counsel: lời chỉ bảo
country: đất nước
countryside: nông thôn
course-direction: hướng đi
criterion: tiêu chí
critic: nhà phê bình
criticism: lời phê bình
crowd: đám đông
crumb: vụn bánh
cup: tách
curator: giám tuyển
current-water: dòng chảy
curtain: rèm
customer: khách hàng
cyclist: người đi xe đạp
damage: hư hỏng
data: dữ liệu
date: ngày
daughter: con gái
dawn: rạng sáng
day: ngày
daytime: ban ngày
debt: nợ
decade: thập kỷ
deceit: sự dối trá
decision: quyết định
degree: mức độ
delay: sự chậm trễ
delivery: giao hàng
demolition: việc phá dỡ
dentist: nha sĩ
deposit: tiền cọc
derision: sự nhạo báng
desert: sa mạc
design: thiết kế
desire: khao khát
desk: bàn làm việc
dessert: món tráng miệng
diagram: sơ đồ
difference: sự khác biệt
dinner: bữa tối
diploma: bằng tốt nghiệp
director: giám đốc
discount: giảm giá
discovery: việc phát hiện
dishes: bát đĩa
dismay: sự hoang mang
dispute: tranh chấp
doctor: bác sĩ
document: tài liệu
dog: chó
doll: búp bê
door: cửa
doubt-noun: nghi ngờ
draft: bản nháp
drawback: nhược điểm
drawing: bức vẽ
dress: váy
driver: tài xế
drought: hạn hán
drudgery: việc cực nhọc
duty: trách nhiệm
eagle: đại bàng
ear: tai
economy: kinh tế
editor: biên tập viên
egg: trứng
electricity: điện
elephant: voi
elevator: thang máy
embassy: đại sứ quán
employee: nhân viên
employer: chủ lao động
end: cuối
ending: đoạn kết
energy: năng lượng
engine: động cơ
engineer: kỹ sư
english: tiếng Anh
entrance: lối vào
envelope: phong bì
environment: môi trường
equipment: thiết bị
evening: buổi tối
evidence: bằng chứng
exam: kỳ thi
exhibition: triển lãm
experience: kinh nghiệm
experiment: thí nghiệm
expert: chuyên gia
explanation: lời giải thích
explosion: vụ nổ
extent: mức độ
extinction: tuyệt chủng
eye: mắt
fabric: vải
face: khuôn mặt
fact: sự thật
factory: nhà máy
fame: danh tiếng
family: gia đình
farm: trang trại
father: bố
fatigue: mệt mỏi
fear: nỗi sợ
fence: hàng rào
ferry: phà
festival: lễ hội
fever: sốt
field: cánh đồng
figure-number: số liệu
figure-person: bóng người
final-match: trận chung kết
finger: ngón tay
fire-blaze: vụ cháy
firefighter: lính cứu hoả
fireplace: lò sưởi
fish: cá
flattery: lời nịnh hót
flavor: hương vị
flaw: khuyết điểm
flight: chuyến bay
flood: trận lụt
flower: hoa
flute: sáo
fog: sương mù
food: thức ăn
food-additive: phụ gia thực phẩm
foot: chân
forecast: dự báo
fossil: hoá thạch
fountain: đài phun nước
friday: thứ Sáu
fridge: tủ lạnh
friend: bạn
friendship: tình bạn
fruit: trái cây
frustration: sự bực bội
frying-pan: chảo
furniture: đồ nội thất
future: tương lai
gale: cuồng phong
gallery: phòng tranh
garage: ga ra
garden: vườn
gardener: người làm vườn
garlic: tỏi
gate: cổng
gem: ngọc
genius: thiên tài
gift: quà
glasses: kính
glove: găng tay
goalkeeper: thủ môn
goods: hàng
goose: ngỗng
gourmet: người sành ăn
graduation: tốt nghiệp
grass: cỏ
grievance: sự bất bình
guest: khách
guidebook: cẩm nang du lịch
guitar: ghi ta
gym: phòng tập
habit: thói quen
hand: tay
happiness: hạnh phúc
harbor: bến cảng
hat: mũ
head: đầu
headline: tít báo
heart: tim
heating: hệ thống sưởi
hedge: hàng rào cây
helicopter: trực thăng
helmet: mũ bảo hiểm
help-noun: sự giúp đỡ
hero: nhân vật chính
hero-brave: người hùng
heroine: nữ chính
highway: đường cao tốc
hill: đồi
holiday: ngày lễ
home: nhà
honey: mật ong
hospital: bệnh viện
hostel: nhà trọ
hotel: khách sạn
hour: giờ
house: nhà
hunger: cơn đói
husband: chồng
hypothesis: giả thuyết
ice: nước đá
ice-cream: kem
idea: ý tưởng
idiosyncrasy: thói tật
illness: bệnh
income: thu nhập
infection: nhiễm trùng
ingredient: nguyên liệu
inheritance: tài sản thừa kế
injustice: sự bất công
insect: côn trùng
inside: bên trong
inspection: việc kiểm tra
instrument: nhạc cụ
insurance: bảo hiểm
intention: ý định
interest-money: tiền lãi
intermediary: người trung gian
intuition: trực giác
investigation: cuộc điều tra
investor: nhà đầu tư
invoice: hoá đơn
iron: sắt
island: đảo
itinerary: lộ trình
jacket: áo khoác
jam: mứt
jargon: thuật ngữ
jazz: nhạc jazz
job: công việc
job-interview: phỏng vấn
journalism: báo chí
journalist: nhà báo
journey: hành trình
joy: niềm vui
judge-contest: giám khảo
judgment: óc phán đoán
juice: nước ép
key: chìa khoá
kind: loại
kitchen: bếp
kitten: mèo con
knack: khiếu
knife: dao
laboratory: phòng thí nghiệm
lack-noun: sự thiếu hụt
ladder: thang
lake: hồ
landlady: bà chủ nhà
landlord: chủ nhà
language: ngôn ngữ
lap: lòng
laptop: máy tính xách tay
lawyer: luật sư
leak-noun: chỗ rò
lease: hợp đồng thuê nhà
lecture: buổi thuyết trình
lesson: bài học
letter: thư
lettuce: xà lách
library: thư viện
life: cuộc đời
light: ánh sáng
light-lamp: đèn
lighting: đèn chiếu sáng
likelihood: khả năng
list: danh sách
loan: khoản vay
logo: logo
loss: sự mất mát
luck: may mắn
luggage: hành lý
malfunction: sự cố
malice: ác ý
man: đàn ông
manager: quản lý
manufacturer: nhà sản xuất
manuscript: bản thảo
map: bản đồ
marathon: marathon
mark: vết
market: chợ
marriage: hôn nhân
masterpiece: kiệt tác
material: vật liệu
matter: vấn đề
meadow: đồng cỏ
meal: bữa ăn
meaning: ý nghĩa
meat: thịt
mechanic: thợ máy
mechanism: bộ máy
medal: huy chương
medication: thuốc
medicine: thuốc
meeting: cuộc họp
melody: giai điệu
memory: trí nhớ
memory-recollection: ký ức
menu: thực đơn
merger: sáp nhập
merit: ưu điểm
message: tin nhắn
method: phương pháp
methodology: phương pháp luận
microscope: kính hiển vi
middle: phần giữa
midnight: nửa đêm
milk: sữa
mill: xưởng xay xát
millionaire: triệu phú
mind: tâm trí
minute: phút
mirror: gương
mistake: lỗi
misunderstanding: hiểu lầm
mixture: hỗn hợp
model-original: nguyên mẫu
moment: khoảnh khắc
monday: thứ Hai
money: tiền
month: tháng
moonlight: ánh trăng
morning: buổi sáng
mother: mẹ
motorcycle: mô tô
mountain: núi
mountaineer: nhà leo núi
mouse: chuột
mouth: miệng
movie: phim
museum: bảo tàng
mushroom: nấm
music: nhạc
musical-instrument: nhạc cụ
mystery: bí ẩn
name: tên
nap: giấc ngủ ngắn
necessity: sự cần thiết
necklace: vòng cổ
neighbor: hàng xóm
neighborhood: khu phố
news: tin
newspaper: báo
night: đêm
noise: tiếng động
noon: buổi trưa
north: phía bắc
nose: mũi
nostalgia: hoài niệm
note: lời nhắn
novel: tiểu thuyết
number: số
nurse: y tá
object: vật
obligation: nghĩa vụ
ocean: đại dương
offer-noun: lời đề nghị
office: văn phòng
old-age: tuổi già
older-brother: anh trai
olive: ô liu
onion: hành tây
opinion: ý kiến
optimist: người lạc quan
option: phương án
orchard: vườn cây ăn quả
orchestra: dàn nhạc
origin: nguồn gốc
outcome: kết quả
outset: ban đầu
outside: bên ngoài
owl: cú
package: bưu kiện
page: trang
pain: cơn đau
painting: tranh
pan: chảo
pancake: bánh kếp
panorama: toàn cảnh
parasite: ký sinh trùng
parent: bố mẹ
park: công viên
parrot: vẹt
part: phần
participant: người tham gia
party: bữa tiệc
party-contract: bên
passenger: hành khách
passport: hộ chiếu
past-noun: quá khứ
pasta: mì Ý
path: lối đi
patience: lòng kiên nhẫn
patient: bệnh nhân
payment: thanh toán
peach: đào
peanut: lạc
pear: lê
peasant: nông dân
pedestrian: người đi bộ
pencil: bút chì
peninsula: bán đảo
pension: lương hưu
people: người ta
person: người
pessimist: người bi quan
pharmacy: hiệu thuốc
philanthropist: nhà hảo tâm
phone: điện thoại
photo: ảnh
piano: đàn piano
picnic: buổi dã ngoại
pie: bánh nướng
piece: miếng
pigeon: bồ câu
pill: viên thuốc
pine-tree: cây thông
pineapple: dứa
pizza: pizza
place: chỗ
plan: kế hoạch
plane: máy bay
planet: hành tinh
plant: cây
plastic: nhựa
plate: đĩa
platform: sân ga
plumber: thợ ống nước
plumbing: đường ống nước
population: dân số
porch: hiên
portrait: chân dung
possibility: khả năng
postcard: bưu thiếp
posterity: hậu thế
pot: nồi
potato: khoai tây
precision: độ chính xác
preconception: định kiến
predecessor: người tiền nhiệm
presentation: bài thuyết trình
price: giá
printer: máy in
prize: giải thưởng
problem: vấn đề
procedure: thủ tục
profession: nghề
professional-noun: dân chuyên nghiệp
professor: giáo sư
profit: lợi nhuận
profitability: khả năng sinh lời
progress: sự tiến bộ
project: dự án
proof: bằng chứng
proposal: đề xuất
proposition: lời đề nghị
publisher: nhà xuất bản
pumpkin: bí ngô
puppy: chó con
purpose: mục đích
qualm: e ngại
queen: nữ hoàng
question: câu hỏi
radiator: máy sưởi
rain: mưa
rainbow: cầu vồng
raincoat: áo mưa
reader: độc giả
reason: lý do
reassurance: sự vỗ về
receipt: biên lai
recipe: công thức
recluse: người ẩn dật
reconciliation: việc hoà giải
refrigerator: tủ lạnh
refund: hoàn tiền
region: vùng
remark: lời nhận xét
remorse: hối hận
removal: việc loại bỏ
rent-noun: tiền thuê
repair-noun: sửa chữa
report: báo cáo
reproach: trách móc
requirement: yêu cầu
research: nghiên cứu
researcher: nhà nghiên cứu
resemblance: sự giống nhau
reservation: đặt chỗ
resident: người dân
resilience: sự kiên cường
resource: tài nguyên
restaurant: nhà hàng
restoration: việc trùng tu
restroom: nhà vệ sinh
result: kết quả
rice: cơm
rift: sự rạn nứt
right-entitlement: quyền
ring: nhẫn
risk: rủi ro
river: sông
road: con đường
rock: hòn đá
room: phòng
roommate: bạn cùng phòng
route: tuyến đường
routine: nếp sống
rug: thảm
rule: quy định
rumor: tin đồn
runner: người chạy bộ
sacrifice: sự hy sinh
safety: an toàn
sailor: thuỷ thủ
salad: salad
salary: lương
sale: việc mua bán
salt: muối
sample: mẫu
sandal: xăng đan
sandwich: bánh mì kẹp
sarcasm: giọng mỉa mai
saturday: thứ Bảy
sauce: nước xốt
savings: tiền tiết kiệm
scarf: khăn quàng
schedule: lịch làm việc
scholarship: học bổng
school: trường học
science: khoa học
scientist: nhà khoa học
scooter: xe tay ga
screenplay: kịch bản
seat: chỗ ngồi
second-time: giây
seed: hạt giống
seedling: cây con
seller: người bán
seminar: hội thảo
sequel: phần tiếp theo
service-transport: tuyến
setback: trở ngại
shame: sự xấu hổ
share-stock: cổ phiếu
shelf: kệ
shift: ca
ship: tàu thuỷ
shirt: áo sơ mi
shoe: giày
shoelace: dây giày
shower: vòi sen
side: phía
side-effect: tác dụng phụ
silence: sự im lặng
silhouette: bóng dáng
simplicity: sự đơn giản
situation: tình huống
sketch: bản phác thảo
sketchbook: sổ ký hoạ
sleep-noun: giấc ngủ
slice: lát
smell-noun: mùi hương
smile-noun: nụ cười
snail: ốc sên
snowstorm: bão tuyết
soap: xà phòng
soccer: bóng đá
sofa: sofa
soil: đất
solitude: sự cô độc
solution: giải pháp
son: con trai
song: bài hát
sorrow: nỗi buồn
soul: tâm hồn
soup: súp
south: phía nam
souvenir: quà lưu niệm
species: loài
specimen: mẫu vật
speech: bài phát biểu
spelling: chính tả
spice: gia vị
spider: nhện
spontaneity: sự ngẫu hứng
spoon: thìa
spoonful: thìa
spring: mùa xuân
stain: vết bẩn
staircase: cầu thang
stairs: cầu thang
stamina: sức bền
star: ngôi sao
state: tình trạng
station: nhà ga
steel: thép
stew: món hầm
stomachache: đau bụng
store: cửa hàng
storm: bão
story: truyện
stove: bếp lò
stranger: người xa lạ
street: phố
strength: sức mạnh
stress: căng thẳng
strong-point: thế mạnh
student: sinh viên
studio: xưởng thiết kế
study-noun: nghiên cứu
subordinate: cấp dưới
subsidy: khoản trợ cấp
subtitle: phụ đề
suburb: ngoại ô
success: thành công
sugar: đường
suit: com lê
suitcase: va li
summer: mùa hè
summit: đỉnh núi
sunday: Chủ nhật
sunrise: bình minh
sunset: hoàng hôn
supplier: nhà cung cấp
suspension: việc tạm ngừng
sweater: áo len
synopsis: bản tóm tắt
table: bàn
tactic: chiến thuật
talent: tài năng
task: nhiệm vụ
taxi: taxi
tea: trà
teacher: giáo viên
tear: nước mắt
technical-drawing: bản vẽ
telescope: kính thiên văn
temptation: cám dỗ
tenacity: sự bền bỉ
tenant: bên thuê
tennis: quần vợt
terms: điều khoản
terrace: sân hiên
terrain: địa hình
theater: nhà hát
theory: lý thuyết
thermometer: nhiệt kế
thesis: luận văn
thief: kẻ trộm
thing: thứ
thirst: cơn khát
ticket: vé
tide: thuỷ triều
time: thời gian
time-occasion: lần
times-period: giai đoạn
timidity: tính nhút nhát
tomato: cà chua
tone: giọng điệu
top: đỉnh
tourist: khách du lịch
towel: khăn
town: thị trấn
traffic: giao thông
traffic-light: đèn giao thông
train: tàu hoả
tram: xe điện
traveler: lữ khách
tree: cây
trifle: chuyện vặt
trip: chuyến đi
truck: xe tải
trust-noun: lòng tin
truth: sự thật
tuesday: thứ Ba
tulip: hoa tulip
tunnel: đường hầm
umbrella: ô
university: trường đại học
use-benefit: ích lợi
vaccine: vắc xin
valley: thung lũng
value: giá trị
van: xe tải nhỏ
vase: bình
vegetable: rau
vegetation: cây cỏ
ventilation: hệ thống thông gió
verge: bờ vực
vicinity: vùng lân cận
village: làng
villager: dân làng
vinegar: giấm
violet: hoa violet
violin: vĩ cầm
virtuoso: bậc thầy
visa: thị thực
visit-noun: chuyến thăm
visitor: khách đến thăm
voice: giọng
volcano: núi lửa
volunteer: tình nguyện viên
wage: lương
wait-noun: sự chờ đợi
waiter: người phục vụ
walk-noun: cuộc dạo bộ
wallet: ví
warning: lời cảnh báo
washing-machine: máy giặt
watch-noun: đồng hồ đeo tay
water: nước
waterfall: thác nước
waterfront: ven sông
wave: làn sóng
way: cách
way-route: đường đi
website: trang web
wedding: đám cưới
wedding-dress: váy cưới
weed: cỏ dại
week: tuần
whale: cá voi
wheat: lúa mì
wife: vợ
wildflower: hoa dại
wind: gió
window: cửa sổ
winner: người thắng cuộc
winter: mùa đông
woman: phụ nữ
wood: gỗ
word: từ
work-noun: công việc
worker: công nhân
workshop: xưởng
world: thế giới
wound: vết thương
wrist: cổ tay
writer: nhà văn
yacht: du thuyền
year: năm
yoga: yoga
younger-sister: em gái
youth: thời trẻ
zoology: động vật học
able: có khả năng
absurd: vô lý
accustomed: quen
additional: bổ sung
affordable: vừa túi tiền
afraid: sợ
aghast: tá hoả
allergic: dị ứng
alone: một mình
ancient: cổ
annual: hằng năm
antique: cổ
apprehensive: thấp thỏm
arduous: gian nan
asleep: đang ngủ
astonished: kinh ngạc
austere: khắc khổ
averse: ngại
bad: tệ
beautiful: đẹp
big: to
black: đen
blue: xanh dương
brave: dũng cảm
bright: sáng
brown: nâu
bureaucratic: quan liêu
busy: bận
callous: nhẫn tâm
candid: thẳng thắn
certain: chắc chắn
cheap: rẻ
chilly: se lạnh
clean: sạch
clear: rõ ràng
close-adj: thân
closed: đóng cửa
coastal: ven biển
cognitive: nhận thức
cold: lạnh
comfortable: thoải mái
conciliatory: ôn hoà
conscientious: tận tâm
contemporary: đương đại
contractual: theo hợp đồng
convenient: tiện
convinced: tin chắc
correct: đúng
counterproductive: phản tác dụng
cozy: ấm cúng
credible: đáng tin
crowded: đông
curious: tò mò
cynical: hoài nghi
daily: hằng ngày
dangerous: nguy hiểm
daunting: cam go
dear: thân mến
delicious: ngon
delighted: thích thú
demanding: khắt khe
dense: dày
derelict: hoang phế
detailed: chi tiết
detrimental: có hại
different: khác nhau
difficult: khó
disparaging: miệt thị
distant: xa xăm
dry: khô
durable: bền
easy: dễ
eccentric: lập dị
elaborate: cầu kỳ
elated: sung sướng
elderly: cao tuổi
elegant: lịch lãm
embarrassed: ngượng
eminent: lỗi lạc
empty: trống
energetic: hiếu động
enormous: khổng lồ
entitled: có quyền
ephemeral: phù du
ethical: hợp đạo đức
exhausted: kiệt sức
exhausting: mệt mỏi
expensive: đắt
experienced: giàu kinh nghiệm
extra: thêm
fake: giả
familiar: quen thuộc
famous: nổi tiếng
fascinating: thú vị
faulty: bị lỗi
favorite: yêu thích
ferocious: hung dữ
financial: tài chính
fine-acceptable: được
first: đầu tiên
fixed: cố định
flexible: linh hoạt
forgetful: đãng trí
forlorn: lẻ loi
formal: chính thức
former-first: cái trước
formidable: đồ sộ
free-of-charge: miễn phí
fresh: tươi
fried: chiên rán
full: đầy
furious: giận dữ
future-adj: trong tương lai
generous: hào phóng
gentle: dịu nhẹ
genuine: chân thành
glad: mừng
gloomy: ủ rũ
good: tốt
great-degree: lớn
green: xanh lá
haphazard: tuỳ tiện
happy: vui
harmless: vô hại
haughty: kiêu kỳ
heavy: nặng
heavy-intense: to
helpful: hữu ích
heroic: anh hùng
high: cao
horrible: kinh khủng
hostile: thù địch
hot: nóng
huge: khổng lồ
human: con người
hungry: đói
icy: lạnh buốt
immense: vô bờ
impeccable: không chê vào đâu được
imperceptible: không thể nhận thấy
impossible: không thể
independent: độc lập
indignant: phẫn nộ
inexcusable: không thể tha thứ
infallible: không bao giờ sai
ingenious: tinh xảo
inscrutable: khó đoán
insensitive: vô ý
insightful: sâu sắc
ironic: trớ trêu
isolated: cô lập
knowledgeable: uyên bác
large: lớn
last: cuối cùng
last-previous: trước
lasting: bền lâu
late: muộn
latter: cái sau
lazy: lười
likely: dễ xảy ra
limitless: vô tận
local: địa phương
lonely: cô đơn
long: dài
lost: lạc đường
loud: ầm ĩ
low: thấp
ludicrous: nực cười
lyrical: trữ tình
magnanimous: rộng lượng
magnificent: tuyệt đẹp
main: chính
married: đã kết hôn
meager: ít ỏi
medieval: trung cổ
melancholy: sầu muộn
meteorological: khí tượng
methodical: bài bản
meticulous: tỉ mỉ
mild: nhẹ
mistaken: nhầm
modern: hiện đại
modest-small: ít ỏi
monotonous: đơn điệu
monthly: hằng tháng
naive: ngây thơ
narrow: hẹp
near-adj: gần
necessary: cần thiết
negligible: không đáng kể
new: mới
next: sau
nice: đẹp
noisy: ồn ào
numb: tê cóng
obliged: có nghĩa vụ
offended: tự ái
old: cũ
only-adj: duy nhất
optimistic: lạc quan
opulent: thịnh soạn
orange-color: màu cam
ornate: cầu kỳ
outmoded: lỗi thời
painstaking: cặm cụi
paramount: tối quan trọng
perceptive: tinh ý
perfect: hoàn hảo
phenomenal: vang dội
plain: đơn giản
plausible: có lý
pleasant: dễ chịu
poisonous: có độc
popular: được ưa chuộng
possible: có thể
precious: quý giá
prestigious: danh tiếng
profound: sâu sắc
prohibitive: quá đắt
prone: dễ bị
proud: tự hào
public: công cộng
punctual: đúng giờ
quiet: yên tĩnh
rare: hiếm
raw: sống
ready: sẵn sàng
realistic: thực tế
reasonable: hợp lý
red: đỏ
refreshing: sảng khoái
regular: định kỳ
reliable: đáng tin cậy
relieved: nhẹ nhõm
remarkable: đáng nể
resounding: vang dội
retired: về hưu
rickety: ọp ẹp
right-person: đúng
rural: nông thôn
safe: an toàn
salty: mặn
same: giống nhau
sarcastic: mỉa mai
satisfied: hài lòng
scared: sợ
second: thứ hai
sedentary: ít vận động
sensible: biết lẽ phải
sentimental: tình cảm
serious: nghiêm trọng
sharp: sắc
short: ngắn
sick: ốm
small: nhỏ
smooth: mịn
soft: mềm
solar: mặt trời
sole: duy nhất
solitary: đơn độc
spacious: rộng rãi
spare: dự phòng
special: đặc biệt
spicy: cay
spontaneous: ngẫu hứng
steep: dốc
still-motionless: yên
strange: kỳ lạ
stray: hoang
stressful: căng thẳng
strict: nghiêm khắc
stringent: nghiêm ngặt
structural: kết cấu
stuffy: ngột ngạt
suburban: ngoại ô
superficial: hời hợt
superfluous: thừa
surprised: ngạc nhiên
tacit: ngầm
tactful: tế nhị
talented: có tài
tall: cao
technical: kỹ thuật
tedious: tẻ nhạt
third: thứ ba
thoughtful: chu đáo
timid: nhút nhát
tiny: bé xíu
tired: mệt
touched: cảm động
tranquil: yên bình
treacherous: hiểm trở
true: đúng
unable: không thể
unaware: không biết
uncanny: lạ lùng
unemployed: thất nghiệp
unequivocal: rõ mười mươi
unexpected: bất ngờ
unlikely: khó xảy ra
unnerving: đáng sợ
unusual: bất thường
upset: buồn
urban: thành thị
urgent: gấp
useful: hữu ích
useless: vô dụng
warm: ấm
wary: cảnh giác
wealthy: giàu có
well-paid: lương cao
white: trắng
whole: toàn bộ
wild: hoang dã
wise: sáng suốt
wooden: bằng gỗ
worth: đáng
young: trẻ
abroad: ở nước ngoài
admittedly: đành rằng
again: lại
ahead: phía trước
all-the-more: càng
almost: gần như
already: rồi
always: luôn
anyway: đằng nào
at-first: lúc đầu
at-least: ít nhất
at-that-time: khi ấy
away: đi khỏi
back: trở lại
barely: vừa mới
beforehand: trước
bravely: dũng cảm
by-mistake: do nhầm lẫn
calmly: bình tĩnh
carefully: cẩn thận
clearly: rõ
completely: hoàn toàn
confidently: tự tin
constantly: liên tục
correctly: đúng
desperately: tha thiết
differently: khác
diligently: chăm chỉ
earlier: trước đó
early: sớm
easily: dễ dàng
enormously: rất nhiều
entirely: hoàn toàn
eventually: rốt cuộc
ever: từng
everywhere: khắp nơi
exactly: chính xác
far: xa
fiercely: quyết liệt
finally: cuối cùng
first-adv: trước tiên
first-time: lần đầu tiên
fluently: thành thạo
for-free: miễn phí
formerly: trước kia
frankly: nói thật
generally: thường
generously: hào phóng
gently: nhẹ nhàng
gladly: sẵn lòng
happily: vui vẻ
hard-adv: chăm chỉ
hardly: vừa mới
hardly-ironic: khó mà
heavily: to
here: ở đây
high-adv: cao
hysterically: điên cuồng
immediately: ngay
in-detail: chi tiết
in-person: trực tiếp
incidentally: nhân tiện
indefinitely: vô thời hạn
inside-adv: bên trong
instinctively: theo bản năng
irrevocably: vĩnh viễn
just: vừa
last-night: tối qua
late-adv: muộn
later: sau
legally: hợp pháp
long-ago: từ lâu
long-time: lâu
loudly: to
necessarily: nhất thiết
nervously: hồi hộp
never: không bao giờ
nevertheless: vẫn
normally: thường
notoriously: khét tiếng
now: bây giờ
of-course: tất nhiên
often: thường
on-reflection: nghĩ lại
on-time: đúng giờ
once: một lần
once-formerly: từng
one-day: một hôm
online: trực tuyến
outdoors: ngoài trời
outside-adv: bên ngoài
overnight: thâu đêm
patiently: kiên nhẫn
perhaps: có lẽ
precisely: đúng
probably: có lẽ
proudly: tự hào
quickly: nhanh
quietly: khẽ
quite-possibly: rất có thể
rarely: hiếm khi
rather: khá
really: thật sự
reluctantly: miễn cưỡng
respectively: lần lượt
right-direction: bên phải
secretly: thầm
seldom: ít khi
significantly: đáng kể
silently: lặng lẽ
simply: chỉ
slightly: hơi
slowly: chậm
smugly: đắc ý
sometimes: thỉnh thoảng
somewhat: phần nào
soon: sớm
still: vẫn
substantially: đáng kể
suddenly: bỗng
sufficiently: đủ
surreptitiously: lén
terribly: kinh khủng
there: ở đó
today: hôm nay
together: cùng nhau
tomorrow: ngày mai
tonight: tối nay
twice: hai lần
unfortunately: tiếc là
unusually: bất thường
upstairs: tầng trên
usually: thường
warmly: nồng nhiệt
well: tốt
wholly: hoàn toàn
wistfully: thẫn thờ
yesterday: hôm qua
yet: chưa
