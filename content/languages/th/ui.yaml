action.continue: ต่อไป
action.back: กลับ
action.close: ปิด
action.cancel: ยกเลิก
action.retry: ลองใหม่
action.skip: ข้าม
action.start: เริ่ม
action.listen: ฟัง
action.listen-slowly: ฟังช้าๆ
action.clear-search: ล้างคำค้น
action.home: กลับหน้าหลัก
state.loading: กำลังโหลด…
state.no-results: ไม่พบผลลัพธ์ ลองสะกดแบบอื่น

role.subject: ประธาน
role.verb: กริยา
role.object: กรรม
role.complement: ส่วนเติมเต็ม
role.time: เวลา
role.place: สถานที่
role.receiver: ผู้รับ
role.topic: หัวเรื่อง
role.experiencer: ผู้เกี่ยวข้อง
role.manner: วิธีหรือเหตุ
role.link: คำเชื่อม
role.other: อื่นๆ

context.by: "{{who}} พูด"
context.to: พูดกับ {{who}}
context.about: พูดถึง {{who}}
context.female: "{{name}} (ญ)"
context.male: "{{name}} (ช)"
context.a-man: ผู้ชายคนหนึ่ง
context.a-woman: ผู้หญิงคนหนึ่ง
context.men: ผู้ชายหลายคน
context.women: ผู้หญิงหลายคน
context.a-group: คนกลุ่มหนึ่ง
context.familiar: เป็นกันเอง
context.polite: สุภาพ
context.inclusive: “เรา” รวมผู้ฟัง
context.exclusive: “เรา” ไม่รวมผู้ฟัง

gloss.here: "{{literal}} ในที่นี้: {{sense}}"
why.now.first: ในประโยคนี้ ส่วนนี้อยู่หน้าสุด
why.now.last: ในประโยคนี้ ส่วนนี้อยู่ท้ายสุด
why.now.after: ในประโยคนี้ ส่วนนี้อยู่หลัง {{phrase}}
why.usual.first: แต่ปกติมักอยู่หน้าสุด
why.usual.last: แต่ปกติมักอยู่ท้ายสุด
why.usual.after: แต่ปกติมักอยู่หลัง {{phrase}}

route.title: เรียงคำให้เป็นประโยค
route.source: ภาษาที่ฉันพูด
route.target: ภาษาที่จะเรียน
route.search: ค้นหาภาษา
route.same: เลือกสองภาษาที่ต่างกันเพื่อไปต่อ

level.title: อยากเริ่มจากระดับไหน
level.skipping: ระดับก่อนหน้าจะแสดงว่าข้ามแล้ว แต่ยังกลับไปเรียนได้
level.start: เริ่มที่ {{level}}
level.A1.name: เริ่มต้น
level.A1.can: ฉันพูดเรื่องง่ายๆ เกี่ยวกับตัวเองและชีวิตประจำวันได้
level.A2.name: พื้นฐาน
level.A2.can: ฉันเล่าเรื่องในอดีต วางแผน และให้เหตุผลได้
level.B1.name: ระดับกลาง
level.B1.can: ฉันเชื่อมความคิด ตั้งเงื่อนไข และเล่าสิ่งที่คนอื่นพูดได้
level.B2.name: ระดับกลางค่อนสูง
level.B2.can: ฉันพูดเรื่องสมมุติ แสดงความเสียดาย และโต้แย้งได้
level.C1.name: ระดับสูง
level.C1.can: ฉันเน้นประเด็น พูดอย่างรัดกุม และเจรจาต่อรองได้
level.C2.name: เชี่ยวชาญ
level.C2.can: ฉันพูดประชด พูดถนอมน้ำใจ และใช้ภาษาทางการหรือภาษาวรรณกรรมได้

placement.offer: ไม่แน่ใจ? ลองทำห้าประโยค
placement.pass: ไม่รู้
placement.result: แนะนำให้เริ่มที่ {{level}}
placement.score: ตอบถูก {{right}} จาก {{total}} ข้อ
placement.other: เลือกระดับอื่น

path.power: พลังสร้างประโยค
path.due: รายการรอทบทวน
path.growing: "รูปประโยคที่กำลังฝึก: {{number}}"
path.level-share: "รูปประโยค {{level}} ที่คล่องแล้ว: {{done}} จาก {{total}}"
path.resume: เรียนต่อ · ขั้นที่ {{step}} จาก {{total}}
path.free-units: สามบทแรกของ A1 เรียนฟรี
path.show-free: ดูบทเรียน
path.change-route: เปลี่ยนภาษา

status.locked: ล็อกอยู่
status.premium: พรีเมียม
status.available: เรียนได้
status.in-progress: กำลังเรียน
status.completed: จบแล้ว
status.skipped: ข้ามแล้ว

unit.locked: เรียนบทก่อนหน้าให้จบเพื่อเปิดบทนี้
unit.leave: บันทึกแล้วออก
unit.progress: ความคืบหน้า
unit.review: ทบทวนท้ายบท
unit.complete: จบบทแล้ว!
unit.level-complete: จบระดับ {{level}} แล้ว!
unit.accuracy: ความแม่นยำ
unit.sentences: ประโยค
unit.words: คำศัพท์
unit.learned: สิ่งที่ได้ฝึก
unit.almost: อีกนิดเดียว
unit.almost-why: ต้องได้ {{needed}} จึงจะจบบทนี้ ทบทวนอีกรอบจะช่วยให้จำแม่นขึ้น
unit.review-again: ทบทวนอีกรอบ

match.title: จับคู่คำ
match.right: จับคู่ถูกต้อง
match.wrong: สองคำนี้ไม่ใช่คู่กัน

pattern.title: รูปประโยคใหม่
pattern.shape: โครงสร้าง
pattern.example: ตัวอย่าง

build.title: เรียงประโยค
build.answer: คำตอบของคุณ
build.bank: บัตรคำ
build.check: ตรวจ
build.hint: คำใบ้
build.hint-step: คำใบ้ที่ {{step}} จาก 3
build.hint-role: "ส่วนถัดไป: {{role}}"
build.hint-placed: บัตรคำถัดไปคือ {{word}}
build.hint-done: ครบแล้ว ตรวจคำตอบได้เลย
build.hint-extra: ประโยคจบก่อนถึง {{word}}
build.right: ถูกต้อง!
build.wrong: ยังไม่ใช่
build.wrong-at: ลองดูตำแหน่งที่ {{position}}
build.missing: ยังขาดบางคำอยู่
build.tries: ลองได้อีก {{number}} ครั้ง
build.solution: เฉลย
build.placed: วาง {{word}} แล้ว
build.removed: นำ {{word}} ออกแล้ว
build.insert: แทรกหน้า {{word}}
build.tip: กดบัตรคำค้างไว้เพื่อดูความหมาย แตะระหว่างบัตรสองใบเพื่อแทรกคำ
build.object: ฉันตอบถูกแล้ว
build.objected: รับทราบ ข้อนี้จะไม่นับว่าผิด และดูได้ในการตั้งค่า

type.title: พิมพ์ประโยค
type.by-reading: พิมพ์เป็นอักษรโรมันก็ได้
type.show-tiles: แสดงบัตรคำ
type.accents: "ระวังตัวสะกด: {{word}}"
type.other-form: "{{typed}} เป็นคำอีกรูปหนึ่ง ลองดูเครื่องหมายที่ตัวอักษร"
type.other-word: ประโยคนี้ใช้คำอื่น ไม่ใช่ {{typed}} จึงยังไม่ได้ตรวจคำตอบ ลองใหม่หรือแสดงบัตรคำ

listen.title: เรียงตามที่ได้ยิน
listen.cannot: ไม่สะดวกฟัง

find.title: "แตะส่วนนี้: {{role}}"

xray.button: เอกซเรย์
xray.title: เอกซเรย์ประโยค
xray.meaning: ความหมาย
xray.why: ทำไมอยู่ตรงนี้
xray.unsaid: ข้อควรรู้
xray.also: แบบนี้ก็ถูก
xray.more: ดูเพิ่มเติม
xray.clause.main: ประโยคหลัก
xray.clause.adverbial: อนุประโยค
xray.clause.relative: อนุประโยคขยายนาม

word.form: รูปพจนานุกรม
word.sentences: ประโยคที่มีคำนี้

correct.title: แตะจุดที่ผิด
correct.choose: เลือกคำที่ถูกต้อง
correct.not-here: ส่วนนั้นถูกแล้ว ลองดูอีกที

story.title: เรื่องสั้น
story.tip: แตะประโยคเพื่อดูคำแปลและเอกซเรย์
story.question: ข้อ {{number}} จาก {{total}}
story.translate: แสดงคำแปล
story.reread: อ่านเรื่องอีกครั้ง

speak.title: พูดออกเสียง
speak.record: อัดเสียง
speak.stop: หยุด
speak.play: เปิดฟัง
speak.recording: กำลังอัดเสียง… ไม่เกิน 15 วินาที
speak.private: เสียงที่อัดจะอยู่ในอุปกรณ์นี้เท่านั้น และจะถูกลบเมื่อออกจากแอป
speak.reason: ไมโครโฟนใช้อัดประโยคเพื่อให้คุณฟังเสียงตัวเอง เสียงที่อัดจะไม่ถูกส่งออกจากอุปกรณ์
speak.denied: ไมโครโฟนปิดอยู่
speak.open-settings: เปิดการตั้งค่า
speak.browser-steps: อนุญาตให้เว็บไซต์นี้ใช้ไมโครโฟนในการตั้งค่าเบราว์เซอร์ แล้วลองใหม่
speak.failed: อัดเสียงไม่สำเร็จ โปรดลองใหม่
speak.no-voice: อุปกรณ์นี้ไม่มีเสียงอ่านของภาษานี้ เพิ่มได้ในการตั้งค่าการอ่านออกเสียงข้อความ

review.title: ทบทวน
review.empty: ยังไม่ถึงเวลาทบทวน ครั้งถัดไป {{time}}
review.none-yet: ยังไม่มีอะไรให้ทบทวน สิ่งที่เรียนในแต่ละบทจะกลับมาที่นี่
review.weakest: ฝึกรูปประโยคที่ยังไม่แม่น
review.done: ทบทวนเสร็จแล้ว!
review.remaining: เหลืออีก {{number}} รายการ
review.more: ทบทวนต่อ

words.title: คำศัพท์
words.search: ค้นหาคำศัพท์
words.empty: คำที่เรียนแล้วจะรวมอยู่ที่นี่
words.first-unit: เริ่มบทแรก
words.strength: ความแม่น {{box}} จาก 5
words.due-now: ถึงเวลาทบทวน
words.due: "ทบทวนครั้งถัดไป: {{date}}"

patterns.title: รูปประโยค
patterns.search: ค้นหารูปประโยค
patterns.practice: ฝึกเลย
patterns.mastered: คล่องแล้ว
patterns.growing: กำลังฝึก
patterns.new: ยังไม่เริ่ม

progress.title: ความคืบหน้า
progress.power-how: รูปประโยคจะนับว่าคล่องเมื่อคุณจำได้ครบทั้งห้าประโยคในช่วงหลายวัน ระดับยิ่งสูงยิ่งได้พลังมาก
progress.mastered: รูปประโยคที่คล่องแล้ว
progress.units: บทที่เรียนจบ
progress.of: "{{done}} จาก {{total}}"
progress.days: 30 วันล่าสุด
progress.streak_other: "{{count}} วันติดต่อกัน"
progress.studied: ฝึกไปแล้ว {{number}} วัน

paywall.title: ปลดล็อกทั้งหลักสูตร
paywall.levels: ทุกบท ตั้งแต่ A1 ถึง C2
paywall.routes: ทุกภาษา จับคู่เรียนได้ทุกแบบ
paywall.offline: ใช้ออฟไลน์ได้ ไม่มีโฆษณา ไม่ต้องมีบัญชี
paywall.plan: พรีเมียมรายปี
paywall.price: "{{price}} ต่อปี"
paywall.trial_other: ฟรี {{count}} วัน จากนั้น {{price}} ต่อปี
paywall.renewal: การสมัครสมาชิกจะต่ออายุทุกปีจนกว่าจะยกเลิก หากไม่ต้องการให้เรียกเก็บเงิน โปรดยกเลิกในบัญชีร้านค้าแอปอย่างน้อย 24 ชั่วโมงก่อนครบปีหรือก่อนหมดช่วงทดลองใช้
paywall.unavailable: แสดงราคาไม่ได้
paywall.buy: ซื้อ
paywall.restore: กู้คืนการซื้อ
paywall.manage: จัดการการสมัครสมาชิก
paywall.nothing: ไม่พบการสมัครสมาชิกที่ใช้งานอยู่
paywall.pending: การซื้อกำลังรออนุมัติ พรีเมียมจะเปิดใช้ทันทีที่ร้านค้ายืนยัน
paywall.failed: ร้านค้าทำรายการไม่สำเร็จ
paywall.active: เปิดใช้พรีเมียมอยู่
paywall.privacy: นโยบายความเป็นส่วนตัว
paywall.terms: ข้อกำหนดการใช้งาน

settings.title: การตั้งค่า
settings.routes: ภาษาของคุณ
settings.routes-note: แต่ละคู่ภาษาเก็บความคืบหน้าแยกกัน
settings.add-route: เพิ่มภาษา
settings.level: ระดับที่เริ่มเรียน
settings.theme: ธีม
settings.theme.light: สว่าง
settings.theme.dark: มืด
settings.theme.colourful: สีสดใส
settings.learning: การเรียน
settings.speaking: กิจกรรมฝึกพูด
settings.readings: แสดงคำอ่านเหนือคำ
settings.typing: พิมพ์ประโยคที่จำได้ดีตอนทบทวน
settings.listening: ฝึกฟังตอนทบทวน
settings.tile-speech: ออกเสียงเมื่อแตะบัตรคำ
settings.rate: ความเร็วเสียงอ่าน
settings.slower: ช้าลง
settings.faster: เร็วขึ้น
settings.data: ข้อมูลของคุณ
settings.reset: รีเซ็ตความคืบหน้า
settings.reset-ask: รีเซ็ตความคืบหน้าของคู่ภาษานี้ไหม
settings.reset-note: บทที่เรียน การทบทวน และคำศัพท์ของคู่ภาษานี้จะถูกลบ และกู้คืนไม่ได้

objections.title: คำตอบที่คุณคิดว่าถูก
objections.note: รายการนี้อยู่ในอุปกรณ์นี้เท่านั้น เว้นแต่คุณจะส่งออก
objections.export: ส่งออกรายการนี้
objections.clear: ล้างรายการนี้

backup.export: ส่งออกข้อมูลสำรอง
backup.import: นำเข้าข้อมูลสำรอง
backup.anki: ส่งออกประโยคสำหรับ Anki
backup.ask: แทนที่ความคืบหน้าด้วยข้อมูลสำรองนี้ไหม
backup.made: บันทึกเมื่อ {{date}}
backup.summary: "บทที่เรียนจบ: {{units}} · รายการทบทวน: {{items}}"
backup.warning: ความคืบหน้าทั้งหมดในอุปกรณ์นี้จะถูกแทนที่ ข้อมูลสำรองไม่รวมสิทธิ์พรีเมียม
backup.confirm: แทนที่
backup.done: นำเข้าข้อมูลสำรองแล้ว
backup.cut-off: ข้อมูลสำรองนี้ไม่ครบหรือเสียหาย ข้อมูลเดิมไม่เปลี่ยนแปลง
backup.foreign: ไฟล์นี้ไม่ใช่ข้อมูลสำรองของแอปนี้ ข้อมูลเดิมไม่เปลี่ยนแปลง
backup.newer: ข้อมูลสำรองนี้มาจากเวอร์ชันที่ใหม่กว่า โปรดอัปเดตแอปก่อน ข้อมูลเดิมไม่เปลี่ยนแปลง
backup.too-large: ไฟล์นี้ใหญ่กว่า 20 MB จึงไม่ใช่ข้อมูลสำรอง ข้อมูลเดิมไม่เปลี่ยนแปลง
backup.failed: เปิดหรือบันทึกไฟล์ไม่ได้

about.title: เกี่ยวกับ
about.version: เวอร์ชัน {{version}}
about.privacy: ความเป็นส่วนตัว
about.privacy-text: ไม่มีบัญชี โฆษณา หรือการเก็บสถิติการใช้งาน ความคืบหน้าและเสียงที่อัดอยู่ในอุปกรณ์นี้เท่านั้น และไม่สำรองขึ้นคลาวด์ หากต้องการย้ายความคืบหน้า ให้ส่งออกข้อมูลสำรองในการตั้งค่า
about.course: ที่มาของหลักสูตร
about.course-text: หลักสูตรนี้เขียนและตรวจทานโดยโมเดลภาษา AI ยังไม่มีเจ้าของภาษาตรวจทาน จึงอาจมีข้อผิดพลาด
about.checked: แต่ละภาษาผ่านการตรวจแค่ไหน
about.reviews: "ตรวจทานโดยโมเดลอิสระ: {{number}} ครั้ง"
about.blind-solve: โมเดลอีกตัวได้ลองทำแบบฝึกหัดบางส่วนโดยไม่เห็นเฉลย
about.spelled: ตรวจตัวสะกดกับพจนานุกรมแล้ว
about.not-spelled: ไม่มีพจนานุกรมที่เชื่อถือได้สำหรับตรวจตัวสะกด
about.least-checked: "ภาษาที่ผ่านการตรวจน้อยที่สุด: {{languages}}"
about.licences: สัญญาอนุญาต
about.licences-text: เนื้อหาหลักสูตรเป็นของแอปเอง แอปนี้สร้างด้วยผลงานโอเพนซอร์สต่อไปนี้

storage.save-failed: บันทึกความคืบหน้าไม่ได้ โปรดเพิ่มพื้นที่ว่างแล้วลองใหม่
storage.blocked: เบราว์เซอร์นี้บล็อกการเก็บข้อมูล ความคืบหน้าจะหายไปเมื่อปิดเบราว์เซอร์
storage.damaged: ความคืบหน้าที่บันทึกไว้เสียหายบางส่วน
storage.damaged-text: คุณจะเรียนต่อจากข้อมูลที่ยังอ่านได้ หรือจะเริ่มใหม่ก็ได้ ยังไม่มีข้อมูลใดถูกลบ
storage.keep: เก็บส่วนที่อ่านได้
storage.reset-keep-route: รีเซ็ตแต่เก็บภาษาไว้
storage.reset-all: รีเซ็ตทั้งหมด
storage.newer: ความคืบหน้านี้บันทึกด้วยแอปเวอร์ชันที่ใหม่กว่า โปรดอัปเดตแอปเพื่อเรียนต่อ ข้อมูลเดิมไม่เปลี่ยนแปลง

error.title: เกิดข้อผิดพลาด
error.text: ความคืบหน้าที่บันทึกไว้ยังอยู่ครบ
error.not-found: ไม่พบหน้านี้
error.pack: โหลดภาษานี้ไม่ได้
