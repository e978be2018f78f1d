imagining:
  title: ลองสมมุติ
  patterns:
    unreal-condition:
      name: สมมุติสถานการณ์ที่ต่างออกไป
      shape:
        - ถ้า S V S คงจะ+V
        - S คงจะ+V ถ้า S V
      notes: unreal-condition-with(ถ้า) unreal-result-with(คงจะ) linker-first
    making-wishes:
      name: บอกความปรารถนา
      shape:
        - S อยาก ให้ S V
        - ถ้า S V ก็คงดี
      notes: wish-with(อยากให้) wish-with(ถ้า…ก็คงดี)
  sentences:
    unreal-condition.1:
      say: L2 ถ้า=if | S2 [ ฉัน=i ] | V2 มี=have | O2 เวลา=time มากกว่านี้=more:มากกว่านี้ _ | S [ ฉัน=i ] | V คง=probably+CONDITIONAL@unreal-result-with(คง) [ จะ=AUXILIARY ] เรียน=learn | O อีก=other:อีก ภาษา=language
      also:
        - S V O L2 S2 V2 O2
        - L2 S V2 O2 _ V O ~S2
      not: คง จะ เรียน > จะ คง เรียน @word-before-word(คง,จะ) / เรียน คง จะ @helper-before-verb / คง จะ เป็น เรียน @word-not-needed(เป็น)
    unreal-condition.2:
      say: L2 ถ้า=if@unreal-condition-with(ถ้า) | S2 [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V2 เป็น=be | C2 เศรษฐี=millionaire _ | S [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V จะ=CONDITIONAL ทำ=do | O อะไร=what+QUESTION
      also: S V O L2 S2 V2 C2
    unreal-condition.3:
      say: L2 ถ้า=if | S2 เงินเดือน=salary [ ของเรา=our ] | C2 สูง=high กว่านี้=than+this _ | S [ เรา=we ] | V คง=probably+CONDITIONAL@unreal-result-with(คง) ซื้อ=buy | O อพาร์ตเมนต์=apartment [ ที่=RELATIVE ] ใหญ่ขึ้น=big+more
      also:
        - S V O _ L2 S2 C2
        - ถ้าเงินเดือนเราสูงกว่านี้ _ คงซื้ออพาร์ตเมนต์ที่ใหญ่ขึ้น
        - ถ้าเราเงินเดือนสูงกว่านี้ _ คงซื้ออพาร์ตเมนต์ที่ใหญ่ขึ้น
    unreal-condition.4:
      say: S คนขี่จักรยาน=cyclist | V คงจะ=probably:คง+CONDITIONAL@unreal-result-with(คงจะ) รู้สึก=feel | C ปลอดภัยขึ้น=safe+more _ | L2 ถ้า=if | S2 อุโมงค์=tunnel นี้=this | V2 มี=have | O2 ไฟส่องสว่าง=lighting ดีกว่านี้=good+more
      also: L2 S2 V2 O2 _ S V C
      not: คนขี่จักรยาน คงจะ รู้สึก > คงจะ คนขี่จักรยาน รู้สึก @subject-before-verb / คนขี่จักรยาน รู้สึก คงจะ @helper-before-verb / คนขี่จักรยาน เคย คงจะ รู้สึก @word-not-needed(เคย)
    unreal-condition.5:
      say: L2 ถ้า=if@unreal-condition-with(ถ้า) | S2 ผึ้ง=bee | V2 หายไป=disappear:หายไป _ | S พืช=plant หลาย=many สายพันธุ์=species | L [ ก็=then:ก็ ] | V คง=probably+CONDITIONAL@unreal-result-with(คง) ไม่=not รอด=survive
      also:
        - S L V L2 S2 V2
        - L2 S2 V2 _ S V ~L
      not: คง ไม่ รอด > ไม่ คง รอด @word-before-word(คง,ไม่) / ไม่ รอด คง @helper-before-verb / คง อย่า รอด @word-for-this-sense(ไม่,อย่า)
    making-wishes.1:
      say: L2 ถ้า=if>wish | T2 ตอนเช้า=in+morning | S2 [ ผม=i:ผม ] | V2 มี=have | O2 แรง=energy:แรง | M2 มากกว่านี้=more:มากกว่านี้ | L ก็=then:ก็ | C คง=probably ดี=good>wish@wish-with(ถ้า…ก็คงดี)
      also:
        - (L2 S2 V2 O2 (M2 T2) / T2 L2 S2 V2 O2 M2) L C
        - C L2 (T2 S2 V2 O2 M2 / S2 V2 O2 (M2 T2)) ~L
      not: ก็ คง ดี > คง ก็ ดี / ดี ก็ คง / ก็ ดี คง @fixed-expression(ก็คงดี)
    making-wishes.2:
      say: S [ ฉัน=i ] | V ไม่=not อยาก=want>wish | L2 ให้=let:ให้@wish-with(อยากให้) | S2 เพื่อนร่วมห้อง=roommate | V2 กรน=snore | M2 ดัง=loudly:ดัง ขนาดนี้=so-degree:ขนาดนี้ | X [ เลย=EMPHASIS ]
      clauses: 2=O
      also: ฉันอยากให้เพื่อนร่วมห้องไม่กรนดังขนาดนี้
      not: อยาก ให้ เพื่อนร่วมห้อง > อยาก เพื่อนร่วมห้อง @word-needed(ให้) / อยาก ว่า เพื่อนร่วมห้อง @word-for-this-sense(ให้,ว่า) / อยาก เพื่อนร่วมห้อง ให้ @word-before-noun(ให้)
    making-wishes.3:
      say: S ซาร่า=sara | V อยาก=want>wish | L2 ให้=let:ให้@wish-with(อยากให้) | S2 ตารางงาน=schedule [ ที่=at ] โรงพยาบาล=hospital | C2 ยืดหยุ่น=flexible กว่านี้=than+this>more
      also:
        - ซาร่าอยากให้ที่โรงพยาบาลตารางงานยืดหยุ่นกว่านี้
      clauses: 2=O
      not: อยาก ให้ > อยาก ว่า @word-for-this-sense(ให้,ว่า) / ให้ อยาก @word-before-word(อยาก,ให้) / อวยพร ว่า @wish-with(อยากให้)
    making-wishes.4:
      say: S [ เรา=we ] | V อยาก=want>wish | L2 ให้=let:ให้@wish-with(อยากให้) | S2 พี่=you:พี่@kin-term-as-pronoun(พี่) | V2 [ ได้=get>can ] เห็น=see | O2 สายรุ้ง=rainbow นี้=this | M2 กับ=with เรา=we | X [ จัง=EMPHASIS ]
      clauses: 2=O
      also: เราอยากให้พี่เห็นสายรุ้งนี้กับเราได้
    making-wishes.5:
      say: S [ คุณ=you ] | T เคย=ever | V [ นึก=think:นึก ] อยาก=want>wish@wish-with(นึกอยาก) | Vb อยู่=live:อยู่ | P ชานเมือง=suburb เงียบๆ=quiet _ | X ไหม=QUESTION | Xb [ คะ=POLITE ]
    story.1:
      say: S ทอม=tom | V กำลัง=PROGRESSIVE ปอก=peel | O มันฝรั่ง=potato | P ใน=in ห้องครัว=kitchen ร้อนๆ=hot _ | M ทั้ง=both:ทั้ง เหนื่อย=tired ทั้ง=and:ทั้ง หดหู่=gloomy
    story.2:
      say: L2 ถ้า=if>wish | S2 ฉัน=i | V2 มี=have | O2 เรือยอชต์=yacht | M2 แทน=instead-of:แทน ร้านอาหาร=restaurant | L ก็=then:ก็ | C คง=probably ดี=good>wish
    story.3:
      say: L2 ถ้า=if | V2 มี=have | O2 เรือยอชต์=yacht _ | S เธอ=you:เธอ | V จะ=CONDITIONAL ทำ=do | O อะไร=what+QUESTION | T ทั้ง=whole>all วัน=day | X ล่ะ=PARTICLE
    story.4:
      say: S ฉัน=i | V จะ=CONDITIONAL แล่นเรือ=sail | P ไป=go>to เกาะ=island _ | L2 แล้ว=then:แล้ว>and | V2 ทำ=make>cook | O2 สตู=stew ปลา=fish | R2 ให้=give>for ชาวบ้าน=villager | V2b@verbs-in-time-order กิน=eat
      clauses: 2=main
    story.5:
      say: X ยินดีด้วย=congratulations _ | S เธอ=you:เธอ | T เพิ่ง=just | V เปิด=open | O ร้านอาหาร=restaurant อีก=other:อีก ร้าน=CLASSIFIER
  questions:
    - ทอมทำอะไรอยู่ขณะที่นึกฝัน | ปอกมันฝรั่ง | ล้างจาน | อบขนมปัง
    - ถ้าได้ไปเกาะ ทอมจะทำอะไร | ทำอาหารให้คนอื่นกิน | นอนบนชายหาด | สร้างบ้าน

regrets:
  title: รู้อย่างนี้
  patterns:
    unreal-past:
      name: สมมุติอดีตที่ต่างออกไป
      shape: ถ้า S V S ก็ คง+V ไปแล้ว
      notes: unreal-past-with(ถ้า…ก็คง) unreal-result-with(คง) time-from-context
    past-mistakes:
      name: สิ่งที่น่าจะทำแต่ไม่ได้ทำ
      shape:
        - S น่าจะ+V
        - S ไม่น่า+V เลย
      notes: should-have-with(น่าจะ) should-have-with(ไม่น่า…เลย)
  sentences:
    unreal-past.1:
      say: L2 ถ้า=if | S2 [ ฉัน=i ] | V2 ออกมา=leave:ออกมา | T2 เร็ว=early:เร็ว กว่านี้=than+this _ | S [ ฉัน=i ] | L [ ก็=then:ก็ ] | V คง=probably+CONDITIONAL@unreal-past-with(ถ้า…ก็คง) ทัน=catch-transport:ทัน | O รถไฟ=train | X [ แล้ว=already ]
      also:
        - S L V O X L2 S2 V2 T2
        - S2 L V O X L2 V2 T2 ~S
      not: ก็ คง ทัน > คง ก็ ทัน @word-before-word(ก็,คง) / ก็ คง มี ทัน @word-not-needed(มี) / ก็ ทัน คง @helper-before-verb
    unreal-past.2:
      say: L2 ถ้า=if | S2 [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V2 ทำตาม=follow:ทำตาม | O2 สูตร=recipe:สูตร _ | S แพนเค้ก=pancake | L [ ก็=then:ก็ ] | V คง=probably+CONDITIONAL@unreal-past-with(ถ้า…ก็คง) ไม่=not ไหม้=burn-intransitive
      also: S L V L2 S2 V2 O2
      not: แพนเค้ก ก็ คง ไม่ > ก็ แพนเค้ก คง ไม่ @linker-after-subject / แพนเค้ก ก็ ไม่ คง @word-before-word(คง,ไม่) / แพนเค้ก คง ก็ ไม่ @word-before-word(ก็,คง)
    unreal-past.3:
      say: L2 ถ้า=if | S2 [ เรา=we ] | V2 เลือก=choose | O2 เส้นทาง=route อื่น=other _ | S [ เรา=we ] | V คง=probably+CONDITIONAL@unreal-result-with(คง) มาถึง=arrive | T เร็ว=soon:เร็ว กว่านี้=than+this
      also: S V T L2 S2 V2 O2
    unreal-past.4:
      say: L2 ถ้า=if | S2 เฮลิคอปเตอร์=helicopter | V2 ไม่=not มา=come _ | S [ พวก=PLURAL ] กะลาสี=sailor | V คง=probably+CONDITIONAL จมน้ำ=drown [ ตาย=die ] | X [ ไปแล้ว=already:ไปแล้ว@unreal-past-with(คง…ไปแล้ว) ]
      also: S V X L2 S2 V2
      not: คง จมน้ำ ตาย ไปแล้ว > คง ไปแล้ว จมน้ำ ตาย @marker-after-verb(ไปแล้ว) / จมน้ำ ตาย คง ไปแล้ว @helper-before-verb / คง เป็น จมน้ำ ตาย ไปแล้ว @word-not-needed(เป็น)
    unreal-past.5:
      say: L2 ถ้า=if | T2 [ ตอนนั้น=at-that-time@time-from-context ] | S2 นายจ้าง=employer | V2 จ่าย=pay | M2 มากกว่านั้น=more:มากกว่านั้น _ | S เธอ=she | V จะ=CONDITIONAL ลาออก=resign | X ไหม=QUESTION
      also:
        - S V X _ L2 T2 S2 V2 M2 / T2 L2 S2 V2 M2 _ S V X / T2 S V X _ L2 S2 V2 M2
        - L2 S2 V2 M2 T2 _ S V X / S V X _ L2 S2 V2 M2 T2 / L2 T2 S2 V2 S M2 _ V X
        - S V T2 X _ L2 S2 V2 M2
    past-mistakes.1:
      say: S [ ผม=i:ผม ] | V น่าจะ=should:น่าจะ@should-have-with(น่าจะ) อ่าน=read | O สัญญา=contract | M [ ให้=ADVERBIAL ] ละเอียด=detailed>carefully กว่านี้=than+this>more
      not: น่าจะ อ่าน > อ่าน น่าจะ @helper-before-verb / น่าจะ มี อ่าน @word-not-needed(มี) / น่าจะ แล้ว อ่าน @word-not-needed(แล้ว)
    past-mistakes.2:
      say: S [ คุณ=you ] | V น่าจะ=should:น่าจะ@should-have-with(น่าจะ) ปรึกษา=consult | O หมอ=doctor | L2 ก่อน=before | V2 กิน=eat>take-medicine | O2 ยา=medication นี้=this | X [ นะคะ=POLITE ]
      also:
        - L2 V2 O2 _ S V O X
        - S V O X _ L2 V2 O2 / L2 S V2 O2 _ V O X
    past-mistakes.3:
      say: S เรา=we | V ไม่=not น่า=should:น่า@should-have-with(ไม่น่า…เลย) ใช้=use>spend | O เงินเก็บ=savings ทั้งหมด=all | Vb@verbs-in-time-order ซื้อ=buy>on | Ob เฟอร์นิเจอร์=furniture | X [ เลย=EMPHASIS ]
      also: เราไม่น่าใช้เงินเก็บซื้อเฟอร์นิเจอร์ทั้งหมดเลย
      not: ไม่ น่า ใช้ > น่า ไม่ ใช้ @word-before-word(ไม่,น่า) / ไม่ น่า มี ใช้ @word-not-needed(มี) / ใช้ ไม่ น่า @helper-before-verb
    past-mistakes.4:
      say: S ผู้ผลิต=manufacturer | V ควรจะ=should:ควรจะ@should-have-with(ควรจะ…แต่แรก) เตือน=warn | O ลูกค้า=customer | M เรื่อง=about:เรื่อง สายไฟ=cable ชำรุด=faulty | T [ แต่แรก=from+outset ]
      also:
        - S V O T M / M S V O T
        - T S V O M
    past-mistakes.5:
      say: T [ ตอนนั้น=at-that-time ] | S ฉัน=i | V ควรจะ=should:ควรจะ@should-have-with(ควรจะ) ตอบ=respond:ตอบ | O คำวิจารณ์=criticism ของเธอ=her | M อย่างใจเย็น=calmly กว่านี้=than+this>more | X ไหม=QUESTION
      also:
        - S V O M X T
        - S V O T M X
        - S V O M T X
        - S T V O M X
      not: ฉัน ควรจะ ตอบ > ควรจะ ฉัน ตอบ @subject-before-verb / ฉัน ควรจะ มี ตอบ @word-not-needed(มี) / ฉัน ตอบ ควรจะ @helper-before-verb
    story.1:
      say: S คุณซิลวา=mr-silva | V กลับ=return | P จาก=from การเดินทาง=trip อัน=RELATIVE ยาวนาน=long:ยาวนาน _ | L2 และ=and | V2 พบ=find:พบ | L3 ว่า=that-clause | S3 สวน=garden ของเขา=his | C3 เต็มไปด้วย=full+of วัชพืช=weed
      clauses: 2=main 3=O2
    story.2:
      say: X ขอโทษ=sorry ครับ=POLITE _ | S ผม=i:ผม | V ไม่=not น่า=should:น่า ละเลย=neglect | O สวน=garden ของคุณ=your | Xb เลย=EMPHASIS
    story.3:
      say: L แล้ว=then:แล้ว | S พวกเขา=they | Lb ก็=LINKER | V พบ=discover:พบ | O ฟักทอง=pumpkin ลูก=CLASSIFIER มหึมา=enormous | P หลัง=behind รั้วต้นไม้=hedge
    story.4:
      say: L2 ถ้า=if | S2 ผม=i:ผม | V2 อยู่=be:อยู่ | P2 ที่นี่=here _ | S ผม=i:ผม | V คง=probably+CONDITIONAL ถอน=remove:ถอน | O ต้น=plant:ต้น นี้=this | M ไป=DIRECTIONAL พร้อมกับ=together+with วัชพืช=weed | X แล้ว=already | Xb ครับ=POLITE
    story.5:
      say: S ฟักทอง=pumpkin ลูก=CLASSIFIER นั้น=that | V ได้=get>win | O รางวัล=prize _ | L2 และ=and | T2 ตอนนี้=now | S2 โอมาร์=omar | V2 เรียก=call-name | O2 ตัวเอง=self | M2 อย่างภูมิใจ=proudly | C2 ว่า=QUOTATIVE นักทำสวน=gardener:นักทำสวน
      clauses: 2=main
  questions:
    - ฟักทองขึ้นอยู่ตรงไหน | หลังรั้วต้นไม้ | ข้างประตูรั้ว | ใต้ม้านั่ง
    - ทำไมต้นฟักทองถึงรอดมาได้ | โอมาร์ละเลยสวน | โอมาร์รดน้ำทุกวัน | คุณซิลวาคลุมมันไว้

getting-things-done:
  title: จัดการธุระ
  patterns:
    having-things-done:
      name: ให้คนอื่นทำให้
      shape:
        - S เอา O ไป V
        - S ให้ ช่าง V O
        - S สั่ง V O
      notes: have-done-with(เอา…ไป) have-done-with(ให้) verbs-in-time-order
    making-and-letting:
      name: ทำให้หรือยอมให้ใครทำอะไร
      shape:
        - S ทำให้ S V
        - S ยอมให้ S V
        - S บังคับให้ S V
      notes: causative-with(ทำให้) permission-with(ยอมให้) subject-before-verb
  sentences:
    having-things-done.1:
      say: S ผม=i:ผม | V เอา=take>repair@have-done-with(เอา…ไป) | O โน้ตบุ๊ก=laptop | Vb@verbs-in-time-order ไป=go ซ่อม=repair | P ที่=at ร้าน=store ใกล้=near ตลาด=market
      also:
        - ผมไปซ่อมโน้ตบุ๊กที่ร้านใกล้ตลาด
        - ผมซ่อมโน้ตบุ๊กที่ร้านใกล้ตลาด
        - O S V Vb P
      not: เอา โน้ตบุ๊ก ไป ซ่อม > มี โน้ตบุ๊ก ถูก ซ่อม @have-done-with(เอา…ไป) / เอา ไป โน้ตบุ๊ก ซ่อม @object-between-verbs / ซ่อม เอา โน้ตบุ๊ก ไป @verbs-in-time-order
    having-things-done.2:
      say: T สัปดาห์=week หน้า=next:หน้า | S เรา=we | V [ จะ=FUTURE ] ให้=CAUSATIVE>paint@have-done-with(ให้) | O ช่าง=worker:ช่าง | Vb [ มา=come ] ทาสี=paint | Ob เพดาน=ceiling ห้องครัว=kitchen
      also: S V O Vb Ob T
      not: ให้ ช่าง มา ทาสี > ให้ มา ทาสี ช่าง @doer-before-verb / ช่าง ให้ มา ทาสี @word-before-noun(ให้) / ทำ ช่าง มา ทาสี @have-done-with(ให้)
    having-things-done.3:
      say: S [ ฉัน=i ] | V [ จะ=FUTURE ] จ้าง=hire@have-done-with(จ้าง) แปล=translate | O ประกาศนียบัตร=diploma | C เป็น=be>into ภาษาอังกฤษ=english | Vb ได้=can | P ที่ไหน=where+QUESTION
      also:
        - S V O C P Vb
        - O S V C Vb P
    having-things-done.4:
      say: S [ คุณ=you ] | V ควร=should ให้=CAUSATIVE@have-done-with(ให้) | O ช่าง=worker:ช่าง | Vb ทำความสะอาด=clean-verb | Ob ปล่องไฟ=chimney | T ก่อน=before ฤดูหนาว=winter | X [ นะครับ=POLITE ]
      also:
        - T S V O Vb Ob X
        - S V O Vb Ob X T
    having-things-done.5:
      say: S คุณโนวัก=ms-novak | V สั่ง=order@have-done-with(สั่ง) พิมพ์=print | O แผ่นพับ=brochure ใหม่=new | M สำหรับ=for งานประชุม=conference
      also: M _ S V O
      not: สั่ง พิมพ์ > พิมพ์ สั่ง @verbs-in-time-order / ถูก พิมพ์ / เป็น พิมพ์ @have-done-with(สั่ง)
    making-and-letting.1:
      say: S ลูกค้า=client | V บังคับ=CAUSATIVE ให้=let:ให้>change@causative-with(บังคับให้) | S2 เรา=we | V2 แก้=change:แก้ | O2 แบบ=design | T2@duration-after-verb สาม=three ครั้ง=time-occasion
      clauses: 2=O
      also:
        - ลูกค้าบังคับเราให้แก้แบบสามครั้ง
        - ลูกค้าให้เราแก้แบบสามครั้ง
    making-and-letting.2:
      say: S เจ้าของบ้าน=landlady | V [ ยอม=let:ยอม ] ให้=let:ให้@permission-with(ยอมให้) | S2 ฉัน=i | V2 เก็บ=keep-store | O2 จักรยาน=bicycle | P2 [ ไว้=DURATIVE ] ใน=in ห้องใต้ดิน=cellar
      clauses: 2=O
      not: ยอม ให้ ฉัน เก็บ > ยอม ฉัน เก็บ @word-needed(ให้) / ให้ ยอม ฉัน เก็บ @word-before-word(ยอม,ให้) / ยอม ให้ เก็บ ฉัน @subject-before-verb
    making-and-letting.3:
      say: S ทำนอง=melody นี้=this | V ทำ=make ให้=CAUSATIVE@causative-with(ทำให้) | S2 [ ผม=i:ผม ] | V2 นึกถึง=think+about | O2 ภรรยา=wife | T เสมอ=always
      clauses: 2=O
      not: ทำ ให้ ผม นึกถึง > ให้ ทำ ผม นึกถึง @word-before-word(ทำ,ให้) / ทำ ว่า ผม นึกถึง / สร้าง ผม นึกถึง @causative-with(ทำให้)
    making-and-letting.4:
      say: V อย่า=not:อย่า+IMPERATIVE [ ปล่อย=let:ปล่อย ] ให้=let:ให้@permission-with(ปล่อยให้) | S2 หมา=dog [ ของเธอ=your:ของเธอ ] | V2 แทะ=chew:แทะ | O2 พรม=rug | X [ นะ=SOFTENER>please ]
      clauses: 2=O
      not: อย่า ปล่อย ให้ > ปล่อย อย่า ให้ @negation-before-verb / อย่า ให้ ปล่อย @word-before-word(ปล่อย,ให้) / อย่า ปล่อย ว่า @word-for-this-sense(ให้,ว่า)
    making-and-letting.5:
      say: T เมื่อวาน=yesterday | S ซาร่า=sara กับ=with>and โอมาร์=omar | V ยอมให้=let@permission-with(ยอมให้) | S2 ลูกสาว=daughter | V2 ตกแต่ง=decorate | O2 เค้ก=cake
      clauses: 2=O
      also:
        - S V S2 V2 O2 T
        - เมื่อวานโอมาร์กับซาร่ายอมให้ลูกสาวตกแต่งเค้ก
        - โอมาร์กับซาร่ายอมให้ลูกสาวตกแต่งเค้กเมื่อวาน
    story.1:
      say: S โอมาร์=omar | V ส่ง=send>clean-verb | O สูท=suit ชุด=CLASSIFIER เดียว=only-adj ที่=RELATIVE มี=have | Vb@verbs-in-time-order ไป=go ซักแห้ง=clean-verb:ซักแห้ง _ | M เพื่อ=so-that>for ใส่=wear ไป=go คอนเสิร์ต=concert ของ=of โรงเรียน=school
    story.2:
      say: L2 ก่อน=before | V2 ออกจาก=leave:ออกจาก บ้าน=home _ | S เขา=he | V ยอมให้=let | S3 ลูกสาว=daughter | V3 นั่ง=sit กิน=eat | O3 เชอร์รี=cherry | P3 บน=on ตัก=lap
      clauses: 3=O
    story.3:
      say: V มี=exist>appear | O คราบ=stain สีแดง=red | P ติด=on:ติด เสื้อสูท=jacket:เสื้อสูท ของเขา=his _ | S2 ซาร่า=sara | L2 จึง=so>and | V2 สั่ง=tell-instruct ให้=CAUSATIVE | S3 เขา=he | V3 ยืน=stand | M3 นิ่งๆ=still-motionless
      clauses: 2=main 3=O2
    story.4:
      say: S เธอ=she | V กลัด=pin-verb | O ดอก=flower:ดอก ทิวลิป=tulip | P ทับ=over:ทับ คราบ=stain นั้น=that | M อย่างใจเย็น=calmly
    story.5:
      say: P ที่=at คอนเสิร์ต=concert _ | S เพื่อนร่วมงาน=colleague | V บอก=say | L2 ว่า=that-clause | S2 เขา=he | T2 ไม่เคย=never | V2 ดู=look-seem | C2 สง่างาม=elegant ขนาดนี้=so-degree:ขนาดนี้ | X2 มาก่อน=before:มาก่อน+PERFECT
      clauses: 2=O
  questions:
    - คราบนั้นเกิดจากอะไร | เชอร์รี | ซุปมะเขือเทศ | สีทาบ้านสีแดง
    - ซาร่าแก้ปัญหาอย่างไร | ปิดคราบไว้ | ซักเสื้อสูท | ไปยืมสูทมา

cause-and-effect:
  title: เหตุและผล
  patterns:
    degree-and-result:
      name: บอกว่ามากจนเกิดผลอย่างไร
      shape: S C มาก จน S V
      notes: degree-result-with(จน) clause-after-main
    growing-together:
      name: สองสิ่งที่เปลี่ยนไปด้วยกัน
      shape: ยิ่ง S V S ก็ ยิ่ง V
      notes: the-more-with(ยิ่ง,ก็ยิ่ง) linker-after-subject
  sentences:
    degree-and-result.1:
      say: S ซุป=soup | C เค็ม=salty [ มาก=very>so-degree ] | L2 จน=until:จน>that-clause@degree-result-with(จน) | S2 ไม่มีใคร=nobody | V2 กิน=eat ได้=can
      not: เค็ม มาก จน > มาก เค็ม จน @detail-after-description / เค็ม มาก ว่า / เค็ม มาก ที่ @degree-result-with(จน)
    degree-and-result.2:
      say: S หมอก=fog | C หนาทึบ=dense | L2 จน=until:จน>so-degree+that-clause@degree-result-with(จน) | S2 [ เรา=we ] | V2 มอง=look ไม่=not@result-reachable(ไม่) เห็น=see | O2 สะพาน=bridge
      also:
        - หมอกหนาทึบจนเรามองสะพานไม่เห็น
        - หมอกหนาทึบจนเราไม่เห็นสะพาน
      not: หนาทึบ จน > จน หนาทึบ @word-before-word(หนาทึบ,จน) / หนาทึบ ว่า @degree-result-with(จน) / เป็น หนาทึบ จน @adjective-is-verb
    degree-and-result.3:
      say: S เธอ=she | V พูด=speak | M อย่างมั่นใจ=confidently [ มาก=very>so-degree ] | L2 จน=until:จน>that-clause@degree-result-with(จน) | S2 นักลงทุน=investor | V2 เชื่อ=believe | O2 ทุก=every คำ=word
    degree-and-result.4:
      say: A@topic-first วัน=day นั้น=that | C เหนื่อย=tired>exhausting [ มาก=very>such ] | L2 จน=until:จน>that-clause@degree-result-with(จน) | S2 [ ฉัน=i ] | V2 เผลอหลับ=fall-asleep:เผลอหลับ | T2 ตอน=at:ตอน กินข้าวเย็น=eat+dinner
      also:
        - A S2 C L2 V2 T2 / A C L2 T2 S2 V2
        - S2 C L2 V2 T2 A
        - S2 C A L2 V2 T2
        - A S2 C L2 T2 V2
    degree-and-result.5:
      say: V [ มี=exist ] | O ผู้สมัคร=candidate มาก=many:มาก | L2 จน=until:จน>so-degree+that-clause@degree-result-with(จน) | S2 การสัมภาษณ์งาน=job-interview | V2 กินเวลา=last-verb | T2@duration-after-verb ทั้ง=whole>all สัปดาห์=week
      also: ผู้สมัครมีมากจนการสัมภาษณ์งานกินเวลาทั้งสัปดาห์
      not: ผู้สมัคร มาก จน > มาก ผู้สมัคร จน @word-after-noun(มาก) / ผู้สมัคร มาก ว่า @degree-result-with(จน) / ผู้สมัคร จน มาก @word-before-word(มาก,จน)
    growing-together.1:
      say: L2 ยิ่ง=more:ยิ่ง@the-more-with(ยิ่ง,ก็ยิ่ง) | V2 ฝึก=practice-verb _ | S [ ฉัน=i ] | L [ ก็=LINKER ] ยิ่ง=more:ยิ่ง | V พูด=speak [ ได้=can ] | M อย่างมั่นใจ=confidently
      also:
        - (S L2) V2 L V M
        - L2 S V2 _ L V M
      not: ฉัน ก็ ยิ่ง พูด > ก็ ฉัน พูด ยิ่ง @linker-before-verb / ฉัน ยิ่ง ก็ พูด @word-before-word(ก็,ยิ่ง) / ฉัน ก็ กว่า พูด @the-more-with(ยิ่ง,ก็ยิ่ง)
    growing-together.2:
      say: L2 ยิ่ง=more:ยิ่ง@the-more-with(ยิ่ง,ก็ยิ่ง) | S2 เงินกู้=loan | C2 [ ก้อน=CLASSIFIER ] ใหญ่=big _ | S ค่างวด=payment:ค่างวด รายเดือน=monthly | L [ ก็=LINKER ] ยิ่ง=more:ยิ่ง | C สูง=high
      also:
        - S2 L2 C2 _ S L C
        - ยิ่งก้อนเงินกู้ใหญ่ _ ค่างวดรายเดือนก็ยิ่งสูง
      not: ก็ ยิ่ง สูง > ยิ่ง ก็ สูง @word-before-word(ก็,ยิ่ง) / ก็ กว่า สูง @the-more-with(ยิ่ง,ก็ยิ่ง) / ก็ ยิ่ง คือ สูง @adjective-is-verb
    growing-together.3:
      say: L2 ยิ่ง=more:ยิ่ง@the-more-with(ยิ่ง,ก็ยิ่ง) | S2 [ คุณ=you ] | V2 ขยี้=rub:ขยี้ | O2 ตา=eye _ | L [ ก็=LINKER ] ยิ่ง=more:ยิ่ง | V คัน=itch | X [ นะคะ=POLITE ]
      also:
        - S2 L2 V2 O2 L V X
        - L2 V2 O2 _ S2 L V X
        - S2 L2 V2 L V O2 X
        - L2 S2 V2 L V O2 X
    growing-together.4:
      say: L2 ยิ่ง=more:ยิ่ง@the-more-with(ยิ่ง,ก็ยิ่ง) | S2 [ เรา=we ] | V2 ใช้=use | O2 พลาสติก=plastic | M2 น้อยลง=less _ | L [ ก็=LINKER ] ยิ่ง=more:ยิ่ง | V ทำร้าย=harm-verb | O สิ่งแวดล้อม=environment | M น้อยลง=less
      also:
        - (S2 L2-V2-O2-M2) L V O M
        - L2 V2 O2 M2 _ S2 L V O M
    growing-together.5:
      say: L2 ยิ่ง=more:ยิ่ง@the-more-with(ยิ่ง,ก็ยิ่ง) | S2 ภัยแล้ง=drought | V2 [ กินเวลา=last-verb ] | T2 นาน=long-time _ | S ข้าวสาลี=wheat | L [ ก็=LINKER ] ยิ่ง=more:ยิ่ง | C แพง=expensive [ ขึ้น=up>become ]
      also: S2 L2 V2 T2 _ S L C
      not: ข้าวสาลี ก็ ยิ่ง แพง > ก็ ข้าวสาลี ยิ่ง แพง @linker-after-subject / ข้าวสาลี ยิ่ง ก็ แพง @word-before-word(ก็,ยิ่ง) / ข้าวสาลี ก็ กว่า แพง @the-more-with(ยิ่ง,ก็ยิ่ง)
    story.1:
      say: S แมว=cat ของ=of คุณซิลวา=mr-silva | V ปีน=climb | O ต้นสน=pine-tree | M ขึ้นไป=up:ขึ้นไป สูง=high-adv | L2 จน=until:จน>so-degree+that-clause | S2 ไม่มีใคร=nobody | V2 เอื้อมถึง=can+reach
    story.2:
      say: L2 ยิ่ง=more:ยิ่ง | S2 เพื่อนบ้าน=neighbor | V2 ตะโกน=shout | M2 ดัง=loudly:ดัง _ | S มัน=it | L ก็=LINKER ยิ่ง=more:ยิ่ง | V คลาน=crawl | P ไป=DIRECTIONAL ตาม=along กิ่งไม้=branch | M ไกล=far ออกไป=away
    story.3:
      say: S ลีโอ=leo | V ปีน=climb ขึ้น=up | O ต้นไม้=tree _ | L2 แต่=but | V2 เกิด=become:เกิด | C2 กลัว=scared | L3 จน=until:จน>so-degree+that-clause | V3 ขยับ=move ไม่=not ได้=can
      clauses: 2=main 3=under-2
    story.4:
      say: S แมว=cat | V หาว=yawn _ | Vb@verbs-in-time-order ก้าว=step-verb:ก้าว | P ข้าม=over:ข้าม ตัว=body:ตัว เขา=he _ | L2 แล้ว=then:แล้ว>and | V2 ลงไป=descend:ลงไป | V2b@verbs-in-time-order กินข้าวเย็น=eat+dinner
      clauses: 2=main
    story.5:
      say: S คุณซิลวา=mr-silva | V ยก=carry:ยก>bring | O บันได=ladder | Vb มา=DIRECTIONAL>bring _ | L2 และ=and | V2 สัญญา=promise | L3 ว่า=that-clause | V3 จะ=FUTURE ไม่=not บอก=tell | R3 นักข่าว=journalist คน=CLASSIFIER ไหน=any:ไหน
      clauses: 2=main 3=O2
  questions:
    - ทำไมลีโอถึงขยับไม่ได้ | เขากลัว | เขาบาดเจ็บ | เสื้อของเขาเกี่ยวกิ่งไม้
    - สุดท้ายใครต้องใช้บันได | ลีโอ | แมว | ลูกของเพื่อนบ้าน

in-what-order:
  title: อะไรก่อน อะไรหลัง
  patterns:
    earlier-past:
      name: สิ่งที่เกิดขึ้นก่อนหน้านั้น
      shape:
        - ตอนที่ S V S ก็ V ไปแล้ว
        - กว่า S จะ+V S ก็ V แล้ว
      notes: earlier-past-with(แล้ว) marker-after-verb(แล้ว) time-from-context
    time-limits:
      name: บอกว่าเริ่มหรือสิ้นสุดเมื่อไร
      shape:
        - ทันทีที่ S V S ก็ V
        - S V จนกว่า S จะ+V
      notes: as-soon-as-with(ทันทีที่) until-with(จนกว่า) fixed-pair(จนกว่า,จะ)
  sentences:
    earlier-past.1:
      say: L2 ตอนที่=when-link:ตอนที่ | S2 [ ผม=i:ผม ] | V2 ไปถึง=reach:ไปถึง _ | S สถานทูต=embassy | L [ ก็=LINKER ] | V ปิด=close [ ไป=DIRECTIONAL ] | X แล้ว=already@earlier-past-with(แล้ว)
      also:
        - S V X L2 S2 V2
        - S L V X L2 S2 V2
      not: ปิด ไป แล้ว > แล้ว ปิด ไป / ไป แล้ว ปิด @marker-after-verb(แล้ว) / มี แล้ว ปิด @word-not-needed(มี)
    earlier-past.2:
      say: S มีอา=mia | V รู้ตัว=realize:รู้ตัว | L2 ว่า=that-clause | S2 [ เธอ=she ] | V2 เข้าใจ=understand>misunderstand | O2 คำถาม=question [ ของ=of ] ลูกค้า=client | V2b@result-after-verb ผิด=mistaken:ผิด>misunderstand [ ไป=PAST@past-with(ไป) ]
      also:
        - มีอารู้ตัวว่าเธอเข้าใจผิดคำถามของลูกค้า
      clauses: 2=O
    earlier-past.3:
      say: L2 กว่า=when-link:กว่า@fixed-pair(กว่า,จะ) | S2 ช่างประปา=plumber | V2 จะ=AUXILIARY มาถึง=arrive _ | S เรา=we | L [ ก็=LINKER ] | V ซ่อม=fix | O รอยรั่ว=leak-noun | Vb@result-after-verb [ เสร็จ=finish>fix ] | X แล้ว=already@earlier-past-with(แล้ว)
      also: S V O Vb X L2 S2 V2
      not: ซ่อม รอยรั่ว เสร็จ แล้ว > แล้ว ซ่อม รอยรั่ว เสร็จ @marker-after-verb(แล้ว) / เสร็จ ซ่อม แล้ว รอยรั่ว @result-after-verb / มี แล้ว ซ่อม รอยรั่ว @word-not-needed(มี)
    earlier-past.4:
      say: L2 ก่อน=before | V2 [ เริ่ม=start ] เรียน=study | O2 ชีววิทยา=biology _ | S [ เธอ=you:เธอ ] | T เคย=ever@experience-with(เคย) | V ใช้=use | O กล้องจุลทรรศน์=microscope | X ไหม=QUESTION
      also:
        - S T V O (X L2-V2-O2) / L2 S V2 O2 _ T V O X
        - S T V O L2 V2 O2 X
      not: เธอ เคย ใช้ > เคย เธอ ใช้ @subject-first / เธอ ใช้ เคย @marker-before-verb(เคย) / เธอ มี เคย ใช้ @word-not-needed(มี)
    earlier-past.5:
      say: S ผู้โดยสาร=passenger | C โกรธจัด=furious | L2 เพราะ=because | S2 ข้าวของ=belongings | V2 หาย=vanish:หาย@time-from-context [ ไป=DIRECTIONAL ]
    time-limits.1:
      say: S [ หนู=i:หนู@kin-term-as-pronoun(หนู) ] | V [ จะ=FUTURE ] โทรหา=call:โทรหา | O [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | L2 ทันทีที่=as-soon-as@as-soon-as-with(ทันทีที่) | S2 สัมมนา=seminar | V2 จบ=end-verb
      also: L2 (S2 V2) _ S V O / S V O L2 V2 S2
      not: ทันทีที่ สัมมนา จบ > สัมมนา จบ ทันทีที่ / สัมมนา ทันทีที่ จบ @linker-first / เร็วเท่า สัมมนา จบ @as-soon-as-with(ทันทีที่)
    time-limits.2:
      say: V คน=stir+IMPERATIVE | O ส่วนผสม=mixture | M เบาๆ=gently _ | L2 จนกว่า=until@until-with(จนกว่า) | C2 จะ=FUTURE>become เนียน=smooth
      also: V M _ L2 O C2
      not: จนกว่า จะ เนียน > จะ เนียน จนกว่า @linker-first / จนกว่า เป็น เนียน @adjective-is-verb / จนกว่า เนียน จะ @marker-before-verb(จะ)
    time-limits.3:
      say: L2 ทันทีที่=as-soon-as@as-soon-as-with(ทันทีที่) | S2 วาทยกร=conductor | V2 ปรากฏตัว=appear:ปรากฏตัว _ | S ผู้ชม=audience | L [ ก็=LINKER ] | V เริ่ม=begin | Vb ปรบมือ=clap
      also: S L V Vb L2 S2 V2
    time-limits.4:
      say: S เรา=we | V เริ่ม=start | O โครงการ=project | Vb ไม่ได้{mâi-dâai}=not+can | L2 จนกว่า=until@until-with(จนกว่า) | V2 จะ=FUTURE ได้รับ=receive | O2 การชำระเงิน=payment | X [ ค่ะ=POLITE ]
      also:
        - L2 V2 O2 _ S V O Vb X / S V O Vb X _ L2 V2 O2
        - V O Vb L2 S V2 O2 X
        - L2 S V2 O2 _ V O Vb X
        - V O Vb X _ L2 S V2 O2
        - O S V Vb L2 V2 O2 X
      not: จนกว่า จะ ได้รับ > จะ จนกว่า ได้รับ @linker-first / จนกว่า ได้รับ จะ @marker-before-verb(จะ) / จนกว่า จะ ไม่ ได้รับ @word-not-needed(ไม่)
    time-limits.5:
      say: S คนเดินเท้า=pedestrian | V รอ=wait | M อย่างอดทน=patiently | L2 จนกระทั่ง=until:จนกระทั่ง@until-with(จนกระทั่ง) | S2 ไฟจราจร=traffic-light | V2 [ เปลี่ยน=change ] เป็น=be>become | C2 สีเขียว=green
    story.1:
      say: S นีน่า=nina | V ทำ=do>work | O วิทยานิพนธ์=thesis | L2 จนกระทั่ง=until:จนกระทั่ง | S2 โน้ตบุ๊ก=laptop | V2 เสีย=break-down | M2 กะทันหัน=suddenly:กะทันหัน | T2 ตอน=at:ตอน รุ่งสาง=dawn
    story.2:
      say: S เธอ=she | T ไม่เคย=never | V สำรองข้อมูล=make+backup ไว้=DURATIVE _ | L2 จึง=so | V2 โทรหา=call:โทรหา | O2 ทอม=tom | M2 ทั้ง=with:ทั้ง น้ำตา=tear
      clauses: 2=main
    story.3:
      say: L2 ทันทีที่=as-soon-as | V2 รู้=know>hear | O2 ข่าว=news _ | S เขา=he | L ก็=LINKER | V เอา=take>bring | O ฉบับ=copy:ฉบับ ที่=RELATIVE พิมพ์=print ไว้=DURATIVE | R มา=DIRECTIONAL ให้=give เธอ=she
    story.4:
      say: S เธอ=she | V ลืม=forget | X ไปแล้ว=already:ไปแล้ว | L2 ว่า=that-clause | V2 ส่ง=send | O2 ฉบับร่าง=draft | R2 ให้=give เขา=he | T2 เมื่อ=on:เมื่อ วันอาทิตย์=sunday
      clauses: 2=O
    story.5:
      say: S พี่=i:พี่@kin-term-as-pronoun(พี่) | V ไม่=not เข้าใจ=understand | O อะไร=anything>nothing | X เลย=EMPHASIS _ | L2 แต่=but ก็=LINKER | V2 เอาไป=take-somewhere อวด=show+proudly | R2 ลูกค้า=customer ทุก=every คน=CLASSIFIER
      clauses: 2=main
  questions:
    - นีน่าลืมอะไร | ลืมว่าทอมมีฉบับร่าง | ลืมรหัสผ่าน | ลืมวันสอบ
    - ทอมเอาวิทยานิพนธ์ไปทำอะไร | อวดลูกค้า | แก้คำผิด | ใช้จดสูตรอาหาร

making-a-case:
  title: ยกเหตุผล
  patterns:
    adding-a-point:
      name: เพิ่มประเด็นที่หนักแน่นกว่า
      shape: S ไม่เพียง V แต่ยัง V ด้วย
      notes: not-only-with(ไม่เพียง,แต่ยัง) linker-after-subject
    one-or-none:
      name: อย่างใดอย่างหนึ่ง หรือไม่ทั้งสองอย่าง
      shape:
        - S จะ+V หรือ V ก็ได้
        - ไม่ V ก็ V
        - S ไม่+V ทั้ง O และ O
      notes: either-or-with(หรือ…ก็ได้) either-or-with(ไม่…ก็) neither-nor-with(ไม่…ทั้ง…และ)
  sentences:
    adding-a-point.1:
      say: S อพาร์ตเมนต์=apartment นี้=this | L ไม่เพียง=not+only@not-only-with(ไม่เพียง,แต่ยัง) | C น่าอยู่=cozy _ | L2 [ แต่=but ] ยัง=also:ยัง | C2 ราคาย่อมเยา=affordable:ราคาย่อมเยา | X2 [ ด้วย=also ]
      clauses: 2=main
      also: S L C2 _ L2 C X2
      not: แต่ ยัง > ยัง แต่ @word-before-word(แต่,ยัง) / หรือ ยัง / แต่ จึง @not-only-with(ไม่เพียง,แต่ยัง)
    adding-a-point.2:
      say: S พลังงาน=energy แสงอาทิตย์=solar | L ไม่เพียง=not+only@not-only-with(ไม่เพียง,แต่ยัง) | C สะอาด=clean กว่า=than | M@standard-after-adjective ถ่านหิน=coal _ | L2 แต่ยัง=but+also | C2 ถูก=cheap กว่า=than | X2 [ ด้วย=also ]
      clauses: 2=main
      also:
        - S L C _ L2 C2 M X2 / S L C2 M _ L2 C X2 / S L C2 _ L2 C M X2
        - พลังงานแสงอาทิตย์ไม่เพียงสะอาด _ แต่ยังถูกกว่าถ่านหินด้วย
    adding-a-point.3:
      say: S คุณ=you | L ไม่เพียง=not+only@not-only-with(ไม่เพียง,แต่ยัง) | V ระบุ=identify | O ปัญหา=problem _ | L2 [ แต่=but ] ยัง=also:ยัง | V2 พบ=find:พบ | O2 ทางออก=solution | X2 [ ด้วย=also ] | X2b [ ค่ะ=POLITE ]
      also:
        - S L V O X2b _ L2 V2 O2 X2
        - ไม่เพียงระบุปัญหา _ แต่คุณยังพบทางออกด้วยค่ะ
      clauses: 2=main
      not: แต่ ยัง พบ > แต่ พบ ยัง @linker-before-verb / ยัง แต่ พบ @word-before-word(แต่,ยัง) / แต่ จึง พบ @not-only-with(ไม่เพียง,แต่ยัง)
    adding-a-point.4:
      say: S วัคซีน=vaccine | L ไม่เพียง=not+only@not-only-with(ไม่เพียง,แต่ยัง) | V ปกป้อง=protect | O ลูกๆ=child:ลูก+PLURAL _ [ ของเรา=our ] _ | L2 แต่ยัง=but+also | V2 ปกป้อง=protect | O2 ทั้ง=whole ชุมชน=community | X2 [ ด้วย=also ] | X2b [ ค่ะ=POLITE ]
      clauses: 2=main
      also:
        - S V L O _ L2 V2 O2 X2 X2b
        - S L V O X2b _ L2 V2 O2 X2
    adding-a-point.5:
      say: S เธอ=she | L ไม่เพียง=not+only@not-only-with(ไม่เพียง,แต่ยัง) | V เป็น=be | C เพื่อนร่วมงาน=colleague _ | L2 แต่ยัง=but+also | V2 เป็น=be | C2 เพื่อน=friend สนิท=close-adj ที่สุด=most [ ของฉัน=my ] | X2 [ ด้วย=also ]
      clauses: 2=main
      also: เธอไม่เพียงเป็นเพื่อนร่วมงานของฉัน _ แต่ยังเป็นเพื่อนสนิทที่สุดด้วย
      not: แต่ยัง เป็น เพื่อน > เป็น แต่ยัง เพื่อน @linker-before-verb / แต่ยัง เพื่อน @word-needed(เป็น) / จึง เป็น เพื่อน @not-only-with(ไม่เพียง,แต่ยัง)
    one-or-none.1:
      say: S เรา=we | X@marker-before-verb(จะ) [ จะ=FUTURE ] | V เลื่อน=postpone | O งานประชุม=conference | L2 หรือ=or@either-or-with(หรือ…ก็ได้) | V2 จัด=hold-event | M2 ออนไลน์=online | V2b ก็ได้=can:ก็ได้ | Xb [ ค่ะ=POLITE ]
      clauses: 2=main
      also: S X V2 M2 L2 V O V2b Xb / S X V2 O M2 L2 V V2b Xb / O S X V L2 V2 M2 V2b Xb / S X V L2 V2 O M2 V2b Xb
    one-or-none.2:
      say: S [ ฉัน=i ] | V ไม่=not>neither มี=have | O [ ทั้ง=both:ทั้ง>neither@neither-nor-with(ไม่…ทั้ง…และ) ] เวลา=time และ=and>nor แรง=energy:แรง | M [ ที่=LINKER ] จะ=AUXILIARY>for ทะเลาะ=argue>argument-quarrel
      also:
        - ฉันไม่มีทั้งแรงและเวลาที่จะทะเลาะ
        - ฉันไม่มีทั้งเวลาและแรงทะเลาะ
        - ฉันไม่มีทั้งแรงและเวลาทะเลาะ
      not: ทั้ง เวลา และ แรง > ไม่ เวลา ไม่ แรง @neither-nor-with(ไม่…ทั้ง…และ) / ทั้ง เวลา แต่ แรง @fixed-pair(ทั้ง,และ) / และ เวลา ทั้ง แรง @word-before-word(ทั้ง,และ)
    one-or-none.3:
      say: S [ คุณ=you ] | V [ จะ=FUTURE ] ยื่น=submit | O ใบสมัคร=application | M [ ทาง=by:ทาง ] ออนไลน์=online | L@either-or-with(หรือ…ก็ได้) หรือ=or | Mb ด้วยตัวเอง=in-person | Vb ก็ได้=can:ก็ได้@either-or-with(หรือ…ก็ได้)
      also: (S V O / O S V) (M L Mb / Mb L M) Vb
      not: หรือ ด้วยตัวเอง ก็ได้ > ด้วยตัวเอง หรือ ก็ได้ @word-before-word(หรือ,ด้วยตัวเอง) / ไหม ด้วยตัวเอง ก็ได้ @word-for-this-sense(หรือ,ไหม) / หรือ ก็ได้ ด้วยตัวเอง @word-before-word(ด้วยตัวเอง,ก็ได้)
    one-or-none.4:
      say: S [ ทั้ง=both:ทั้ง>neither@neither-nor-with(ทั้ง…และ…ไม่) ] ผู้ขาย=seller และ=and>nor ผู้ผลิต=manufacturer | V ไม่=not ตอบ=answer | O ข้อร้องเรียน=complaint ของผม=my:ของผม
      also: ทั้งผู้ผลิตและผู้ขายไม่ตอบข้อร้องเรียนของผม
      not: ทั้ง ผู้ขาย และ ผู้ผลิต > ไม่ ผู้ขาย ไม่ ผู้ผลิต @neither-nor-with(ทั้ง…และ…ไม่) / ทั้ง ผู้ขาย แต่ ผู้ผลิต @fixed-pair(ทั้ง,และ) / ผู้ขาย ทั้ง และ ผู้ผลิต @word-before-noun(ทั้ง)
    one-or-none.5:
      say: L [ ถ้า=if ] ไม่=not>either@either-or-with(ไม่…ก็) [ ใช่=be:ใช่ ] | S เทอร์โมมิเตอร์=thermometer นี้=this | C เสีย=faulty:เสีย _ | S2 เธอ=you:เธอ | L2 ก็=then:ก็>or | V2 มี=have | O2 ไข้=fever สูง=high
      clauses: 2=main
      also:
        - L S C _ L2 S2 V2 O2 / L S2 V2 O2 _ (S L2) C
        - ถ้าเทอร์โมมิเตอร์นี้ไม่เสีย _ เธอก็มีไข้สูง
    story.1:
      say: S ของหวาน=dessert สูตร=recipe:สูตร ใหม่=new ของ=of ทอม=tom | L ไม่เพียง=not+only | V มี=have>contain | O ลูกพีช=peach _ | L2 แต่ยัง=but+also | V2 มี=have>contain | O2 มะกอก=olive | X2 ด้วย=also
      clauses: 2=main
    story.2:
      say: S ทั้ง=both:ทั้ง>neither มีอา=mia และ=and>nor ลีโอ=leo | V กิน=eat ได้=can | M ไม่=not เกิน=more+than หนึ่ง=one ช้อน=spoonful
    story.3:
      say: X พูดตามตรง=frankly นะ=SOFTENER _ | S นาย=you:นาย | V ต้อง=must เปลี่ยน=change | O สูตร=recipe:สูตร _ | L2 หรือไม่ก็=or:หรือไม่ก็ | V2 หา=look-for>find | O2 เพื่อน=friend ที่=RELATIVE ใจกล้า=brave:ใจกล้า กว่านี้=than+this
      clauses: 2=main
    story.4:
      say: S ทอม=tom | C เคือง=offended เล็กน้อย=slightly _ | S2 เขา=he>tom | V2 เติม=add | O2 น้ำส้มสายชู=vinegar นิดหน่อย=a-little>some _ | L3 แล้ว=then:แล้ว>and | V3 เสิร์ฟ=serve | O3 ของหวาน=dessert จาน=CLASSIFIER นั้น=that | C3 เป็น=be>as สลัด=salad
      clauses: 2=main 3=main
    story.5:
      say: S เพื่อนๆ=friend+PLURAL _ | V กิน=eat | M จนเกลี้ยง=until+all>everything _ | L2 และ=and | V2 ชม=praise>call-name | L3 ว่า=that-clause | S3 เขา=he | V3 เป็น=be | C3 อัจฉริยะ=genius
      clauses: 2=main 3=O2
  questions:
    - ทอมเติมอะไรลงไป | น้ำส้มสายชู | น้ำผึ้ง | ครีม
    - มีอากับลีโอคิดอย่างไรกับสลัดจานนั้น | ชอบมาก | เปรี้ยวเกินไป | หวานเกินไป

adding-detail:
  title: เติมรายละเอียด
  patterns:
    owner-or-place:
      name: ขยายความด้วยเจ้าของหรือสถานที่
      shape:
        - O ที่ S V O
        - S ที่ S V … V O
      notes: whose-with(ที่) where-clause-with(ที่) word-never-changes(ที่)
    extra-information:
      name: แทรกข้อมูลเสริม
      shape: S ซึ่ง V … V O
      notes: extra-information modifier-linker(ซึ่ง) relative-after-noun
  sentences:
    owner-or-place.1:
      say: S ผม=i:ผม | V มี=have | O เพื่อนร่วมงาน=colleague | L2 ที่=RELATIVE>whose-link@whose-with(ที่) | S2 ลูกสาว=daughter | V2 เล่น=play-music | O2 เชลโล=cello
      clauses: 2=in-O
      not: ที่ ลูกสาว > ของใคร ลูกสาว / ลูกสาว ของใคร @word-for-this-sense(ที่,ของใคร) / ว่า ลูกสาว @word-for-this-sense(ที่,ว่า)
    owner-or-place.2:
      say: S นี่=this:นี่ | V [ คือ=be:คือ ] | C กระท่อม=cottage | L2 ที่=RELATIVE>where-link@where-clause-with(ที่) | S2 เรา=we | V2 ใช้เวลา=spend-time | T2 [ ใน=in ] ฤดูร้อน=summer แรก=first | M2 ด้วยกัน=together
      clauses: 2=in-C
      also: S V C L2 S2 V2 M2 T2
      not: กระท่อม ที่ เรา > กระท่อม ที่ไหน เรา @word-for-this-sense(ที่,ที่ไหน) / กระท่อม ว่า เรา @word-for-this-sense(ที่,ว่า) / ที่ เรา กระท่อม @relative-after-noun
    owner-or-place.3:
      say: S ผู้โดยสาร=passenger | L2 ที่=RELATIVE>whose-link@whose-with(ที่) | S2 เที่ยวบิน=flight | V2 ถูก=PASSIVE ยกเลิก=cancel | V [ จะ=FUTURE ] ได้รับ=receive | O ค่าชดเชย=compensation
      clauses: 2=in-S
      also:
        - S (L2 V2 S2 / S2 L2 V2) V O
        - ผู้โดยสารที่เที่ยวบินยกเลิกจะได้รับค่าชดเชย
      not: ที่ เที่ยวบิน > ของใคร เที่ยวบิน @word-for-this-sense(ที่,ของใคร) / ใคร เที่ยวบิน @word-for-this-sense(ที่,ใคร) / ว่า เที่ยวบิน @word-for-this-sense(ที่,ว่า)
    owner-or-place.4:
      say: S [ คุณ=you ] | V รู้จัก=know:รู้จัก | O ร้าน=store>place | L2 ที่=RELATIVE>where-link@where-clause-with(ที่) | S2 [ ผม=i:ผม ] | V2 เช่า=rent-verb | O2 สกูตเตอร์=scooter | V2b ได้=can | X ไหม=QUESTION | Xb [ ครับ=POLITE ]
      clauses: 2=in-O
      also: S V O V2 O2 X Xb ~L2 ~V2b
    owner-or-place.5:
      say: S ลีโอ=leo | V สัมภาษณ์=interview-verb | O นักเขียน=author:นักเขียน | L2 ที่=RELATIVE>whose-link@whose-with(ที่) | S2 นิยาย=novel เล่ม=CLASSIFIER แรก=first | V2 กลายเป็น=become | C2 หนังสือขายดี=bestseller
      clauses: 2=in-O
    extra-information.1:
      say: S เพื่อนบ้าน=neighbor [ ของฉัน=my ] | L2 ซึ่ง=RELATIVE@extra-information | V2 เป็น=be | C2 วิศวกร=engineer เกษียณ=retired _ | V ซ่อม=repair | O กล้องโทรทรรศน์=telescope | R [ ให้=give>for+my ]
      clauses: 2=in-S
      also: เพื่อนบ้านซึ่งเป็นวิศวกรเกษียณ _ ซ่อมกล้องโทรทรรศน์ของฉันให้
      not: ซึ่ง เป็น วิศวกร > ใคร เป็น วิศวกร @word-for-this-sense(ซึ่ง,ใคร) / ซึ่ง วิศวกร @word-needed(เป็น) / เป็น ซึ่ง วิศวกร @relative-word-first
    extra-information.2:
      say: S โรงสี=mill เก่า=old | L2 ซึ่ง=RELATIVE@extra-information | C2 ร้าง=derelict>empty | T2 [ มา=PERFECT ] หลาย=many ทศวรรษ=decade _ | T ตอนนี้=now | V เป็น=be | C พิพิธภัณฑ์=museum
      clauses: 2=in-S
      also: T S L2 C2 T2 V C / S L2 C2 T2 _ V C T
    extra-information.3:
      say: S คุณโนวัก=ms-novak | L2 ซึ่ง=RELATIVE@extra-information | T2 ไม่ค่อย=seldom:ไม่ค่อย | V2 ชม=praise | O2 ใคร=anyone _ | V เรียก=call-name | O ภาพร่าง=sketch ของฉัน=my | C ว่า=QUOTATIVE ผลงานชิ้นเอก=masterpiece
      clauses: 2=in-S
      not: คุณโนวัก ซึ่ง ไม่ค่อย ชม > คุณโนวัก ไหน ไม่ค่อย ชม @word-for-this-sense(ซึ่ง,ไหน) / คุณโนวัก ไม่ค่อย ซึ่ง ชม @relative-word-first / คุณโนวัก ซึ่ง ชม ไม่ค่อย @frequency-before-verb
    extra-information.4:
      say: S ผ้า=fabric [ ผืน=CLASSIFIER ] นี้=this | L2 ซึ่ง=RELATIVE@extra-information | S2 ผม=i:ผม | V2 ซื้อ=buy | P2 จาก=from>in อินเดีย=india _ | V ย้อม=dye | M [ ด้วย=by:ด้วย ] มือ=hand
      clauses: 2=in-S
      also: S S2 V2 P2 _ V M ~L2
    extra-information.5:
      say: S ลีโอ=leo | T มัก=often:มัก | V กลับ=return [ ไป=DIRECTIONAL ] | P ไคโร=cairo _ | L2 ที่ซึ่ง=where-link+RELATIVE@extra-information | S2 เขา=he | V2 เคย=once-formerly:เคย เรียน=study | O2 วารสารศาสตร์=journalism:วารสารศาสตร์
      clauses: 2=in-P
      not: ที่ซึ่ง เขา > ที่ไหน เขา @word-for-this-sense(ที่ซึ่ง,ที่ไหน) / เขา ที่ซึ่ง @relative-word-first / ว่า เขา @where-clause-with(ที่ซึ่ง)
    story.1:
      say: S มีอา=mia | L2 ซึ่ง=RELATIVE | V2 หลงรัก=adore | O2 หนังสือ=book เก่า=old _ | V เจอ=find | O รูปถ่าย=photo:รูปถ่าย | P ใน=in หนังสือ=book เล่ม=CLASSIFIER หนึ่ง=one | Pb ที่=at ตลาด=market
      clauses: 2=in-S
    story.2:
      say: P ใน=in รูป=photo>it | V มี=exist>show | O หญิงสาว=woman+young | Pb อยู่=be:อยู่ ที่=at ชาน=porch:ชาน ของ=of บ้าน=house | L2 ที่=RELATIVE>where-link | S2 คุณซิลวา=mr-silva | V2 อาศัยอยู่=live
      clauses: 2=in-Pb
    story.3:
      say: S มีอา=mia | V เอา=take>bring | O รูป=photo | R ไป=DIRECTIONAL ให้=give>to คุณซิลวา=mr-silva _ | L2 ซึ่ง=RELATIVE | V2 เหม่อมอง=gaze | O2 มัน=it | M2 เงียบๆ=silently>silence
      clauses: 2=in-R
    story.4:
      say: S นี่=this:นี่ | C ภรรยา=wife ผม=i:ผม>my | X ครับ=POLITE _ | A2@topic-first หนังสือ=book เล่ม=CLASSIFIER โปรด=favorite ของเธอ=her>whose-link | S2 ผม=i:ผม | V2 ให้=give>lend | R2 ใครบางคน=someone | V2b ยืม=borrow>lend ไป=DIRECTIONAL | T2 เมื่อ=at:เมื่อ สี่สิบ=forty ปี=year ที่แล้ว=ago
      clauses: 2=main
    story.5:
      say: T เช้า=morning วัน=day ถัดมา=next:ถัดมา _ | S เขา=he | V เจอ=find | O หนังสือ=book เล่ม=CLASSIFIER นั้น=that | P ที่=at ชานบ้าน=porch _ | M พร้อม=with:พร้อม โน้ต=note จาก=from มีอา=mia
  questions:
    - หนังสือเล่มนั้นหายไปได้อย่างไร | คุณซิลวาให้คนยืมไป | ภรรยาของเขาขายไป | ขโมยเอาไป
    - เช้าวันถัดมาคุณซิลวาเจออะไร | หนังสือเล่มโปรดของภรรยา | รูปถ่ายอีกใบ | จดหมายเก่า

decisions:
  title: การตัดสินใจ
  patterns:
    action-left-out:
      name: ทำอย่างอื่นแทนหรือไม่ได้ทำ
      shape:
        - แทนที่จะ V S กลับ V
        - S V โดย ไม่+V
      notes: instead-with(แทนที่จะ) without-doing-with(โดยไม่) shared-subject
    preferring-an-action:
      name: เลือกทำอย่างหนึ่งมากกว่าอีกอย่าง
      shape:
        - S ชอบ V มากกว่า V
        - S ยอม V ดีกว่า V
      notes: preference-with(มากกว่า) preference-with(ดีกว่า)
  sentences:
    action-left-out.1:
      say: L2 แทนที่จะ=instead-of@instead-with(แทนที่จะ) | V2 ซื้อ=buy | O2 โน้ตบุ๊ก=laptop ใหม่=new _ | S [ ฉัน=i ] | V [ กลับ=CONTRAST ] ซ่อม=repair | O เครื่อง=CLASSIFIER@stand-in-word(เครื่อง) เก่า=old
      also:
        - S V O L2 V2 O2
        - ฉันซ่อมโน้ตบุ๊กเก่าแทนที่จะซื้อเครื่องใหม่
        - ฉันซ่อมโน้ตบุ๊กเครื่องเก่าแทนที่จะซื้อใหม่
        - แทนที่จะซื้อเครื่องใหม่ _ ฉันกลับซ่อมโน้ตบุ๊กเก่า
        - แทนที่จะซื้อใหม่ _ ฉันกลับซ่อมโน้ตบุ๊กเครื่องเก่า
        - S L2 V2 O2 _ V O
      not: แทนที่จะ ซื้อ > ซื้อ แทนที่จะ @linker-first / แทนที่จะ การ ซื้อ @plain-verb-with(แทนที่จะ) / แทนที่จะ ของ ซื้อ @word-not-needed(ของ)
    action-left-out.2:
      say: S เขา=he | V เซ็น=sign | O สัญญาเช่า=lease | L2 โดย=by>without@without-doing-with(โดยไม่) | V2 ไม่=not>without ปรึกษา=consult | O2 ทนาย=lawyer
      not: โดย ไม่ ปรึกษา > ไม่ โดย ปรึกษา @word-before-word(โดย,ไม่) / โดย อย่า ปรึกษา @word-for-this-sense(ไม่,อย่า) / โดย ปรึกษา ไม่ @negation-before-verb
    action-left-out.3:
      say: S เรา=we | V ควร=should ร่วมมือ=cooperate [ กัน=each-other ] | L2 แทนที่จะ=instead-of@instead-with(แทนที่จะ) | V2 โทษ=blame | O2 กัน=each-other | X [ นะคะ=POLITE ]
      also: L2 V2 O2 _ S V X / S V X _ L2 V2 O2
    action-left-out.4:
      say: S [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V เข้าใจ=understand | O หนัง=movie [ เรื่อง=CLASSIFIER ] นี้=this | L2 โดย=by>without@without-doing-with(โดยไม่) | V2 ไม่=not>without อ่าน=read | O2 คำบรรยาย=subtitle | Vb [ ได้=can ] | X ไหม=QUESTION
      also:
        - S V O Vb (X L2-V2-O2) / O S V L2 V2 O2 Vb X
        - O S V Vb (X L2-V2-O2)
        - S V O Vb L2 V2 O2 X
    action-left-out.5:
      say: L2 แทนที่จะ=instead-of@instead-with(แทนที่จะ) | V2 ขาย=sell | O2 เปียโน=piano _ | S พวกเขา=they | V [ กลับ=CONTRAST ] บริจาค=donate | R ให้=give>to โรงเรียน=school
      also:
        - S V O2 R L2 V2 / L2 V2 _ S V O2 R / S V R L2 V2 O2
        - S L2 V2 O2 _ V R
      not: แทนที่จะ ขาย เปียโน > ขาย แทนที่จะ เปียโน @linker-first / แทนที่จะ การ ขาย เปียโน @plain-verb-with(แทนที่จะ) / แทนที่จะ ว่า ขาย เปียโน @word-not-needed(ว่า)
    preferring-an-action.1:
      say: S [ ฉัน=i ] | V [ ยอม=prefer:ยอม ] เดิน=walk | L2 ดีกว่า=good+than@preference-with(ดีกว่า) | V2 ขึ้น=take-transport:ขึ้น | O2 รถเมล์=bus แน่นๆ=crowded
      not: เดิน ดีกว่า ขึ้น > ดีกว่า เดิน ขึ้น @word-before-word(เดิน,ดีกว่า) / เดิน กว่า ขึ้น / เดิน จาก ขึ้น @preference-with(ดีกว่า)
    preferring-an-action.2:
      say: S [ เธอ=you:เธอ ] | V อยาก=want>prefer | Vb หั่น=chop | O หัวหอม=onion | L2 หรือ=or | V2 ปอก=peel | O2 มันฝรั่ง=potato | M [ มากกว่า=more:มากกว่า>prefer@preference-with(มากกว่า) ]
      clauses: 2=main
      also: S V V2 O2 L2 Vb O M
    preferring-an-action.3:
      say: S พนักงาน=employee หลาย=many คน=CLASSIFIER | V ชอบ=like>prefer | Vb ทำงาน=work | P ที่=at บ้าน=home | L2 มากกว่า=more+than@preference-with(มากกว่า) | V2 เดินทางไปกลับ=commute:เดินทางไปกลับ | T2 ทุก=every วัน=day
    preferring-an-action.4:
      say: S เรา=we | V [ ยอม=prefer:ยอม ] เสีย=lose:เสีย | O เงิน=money | L2 ดีกว่า=good+than@preference-with(ดีกว่า) | V2 หลอก=deceive | O2 ลูกค้า=client
      not: ดีกว่า หลอก > กว่าดี หลอก @word-before-word(ดี,กว่า) / กว่า หลอก / ที่สุด หลอก @preference-with(ดีกว่า)
    preferring-an-action.5:
      say: S ซาร่า=sara | V ชอบ=like>prefer | Vb แก้=solve | O ปัญหา=problem | L2 มาก=much กว่า=than@preference-with(มากกว่า) | V2 บ่น=complain
      not: มาก กว่า บ่น > กว่า มาก บ่น @word-before-word(มาก,กว่า) / มาก จาก บ่น / มาก ว่า บ่น @than-with(กว่า)
    story.1:
      say: S โรงพยาบาล=hospital ชั้นนำ=prestigious:ชั้นนำ ใน=in แคนาดา=canada | V เสนอ=offer | O ตำแหน่ง=job:ตำแหน่ง ผู้อำนวยการ=director ที่=RELATIVE รายได้ดี=well-paid | R ให้=give ซาร่า=sara
    story.2:
      say: L2 แทนที่จะ=instead-of | V2 ฉลอง=celebrate _ | S เธอ=she | V กลับ=CONTRAST กวาด=sweep | O เฉลียง=terrace | L3 โดย=by>without | V3 ไม่=not พูด=speak>say | O3 สัก=even:สัก คำ=word
    story.3:
      say: X พูดตามตรง=frankly นะ=SOFTENER _ | S ฉัน=i | V อยาก=want>prefer | Vb รักษา=treat-medically | O คนไข้=patient | L2 มากกว่า=more+than | V2 นั่ง=sit ประชุม=meeting:ประชุม | T2 ทั้ง=whole>all วัน=day
    story.4:
      say: L งั้น=then:งั้น | S เรา=we | Lb ก็=LINKER | V อยู่=stay | P ใน=in เมือง=town | L2 ที่=RELATIVE>where-link | S2 คุณ=you | C2 มีความสุข=happy | X กันเถอะ=PARTICLE@suggestion-with(กันเถอะ)
      clauses: 2=in-P
    story.5:
      say: S ซาร่า=sara | C โล่งใจ=relieved _ | L2 ส่วน=whereas:ส่วน>and | S2 โอมาร์=omar | V2 สารภาพ=confess | L3 ว่า=that-clause | X3 ถึงอย่างไร=anyway:ถึงอย่างไร | S3 เขา=he | L3b ก็=LINKER | V3 ทำ=make>lose | O3 หนังสือเดินทาง=passport ของ=of ทั้งคู่=both>their | V3b@result-after-verb หาย=disappear>lose | X3b ไปแล้ว=already:ไปแล้ว
      clauses: 2=main 3=O2
  questions:
    - ทำไมซาร่าไม่อยากรับงานนั้น | เธออยากรักษาคนไข้มากกว่า | เงินเดือนน้อย | แคนาดาหนาวเกินไป
    - โอมาร์สารภาพว่าอะไร | เขาทำหนังสือเดินทางหาย | เขาซื้อตั๋วไว้แล้ว | เขากลัวการขึ้นเครื่องบิน

in-a-meeting:
  title: ในที่ประชุม
  patterns:
    said-or-believed:
      name: สิ่งที่พูดกันหรือเชื่อกัน
      shape:
        - ว่ากัน ว่า S V
        - คาด ว่า S จะ+V
      notes: hearsay-with(ว่ากันว่า) people-in-general-with(กัน) content-after-verb
    recommending-and-insisting:
      name: แนะนำและยืนกราน
      shape:
        - S แนะนำ ให้ S V
        - S ยืนกราน ให้ S V
      notes: ask-someone-with(ให้) content-after-verb
  sentences:
    said-or-believed.1:
      say: V ว่ากัน=say:ว่ากัน@hearsay-with(ว่ากันว่า) | L2 ว่า=that-clause | S2 ผู้อำนวยการ=director [ คน=CLASSIFIER ] ใหม่=new | C2 เข้มงวด=demanding:เข้มงวด มาก=very
      clauses: 2=O
      also: S2 V L2 C2
      not: ว่ากัน ว่า > มัน ถูก ว่ากัน ว่า @hearsay-with(ว่ากันว่า) / ว่ากัน ที่ @word-for-this-sense(ว่า,ที่) / ว่า ว่ากัน @fixed-expression(ว่ากันว่า)
    said-or-believed.2:
      say: V คาด=expect@hearsay-with(คาดว่า) | L2 ว่า=that-clause | T2 ปี=year หน้า=next:หน้า | S2 กำไร=profit [ ของเรา=our ] | V2 จะ=FUTURE สูงขึ้น=rise | M2 อย่างมาก=significantly:อย่างมาก | X [ ค่ะ=POLITE ]
      clauses: 2=O
      also:
        - (T2 S2 V-L2) V2 M2 X / (S2 V-L2) V2 M2 T2 X
        - คาดว่ากำไรปีหน้าของเราจะสูงขึ้นอย่างมากค่ะ
        - V L2 S2 V2 M2 T2 X
        - V L2 S2 T2 V2 M2 X
        - T2 V L2 S2 V2 M2 X
    said-or-believed.3:
      say: V เชื่อ=believe [ กัน=PLURAL@people-in-general-with(กัน) ] | L2 ว่า=that-clause | S2 สายไฟ=cable ชำรุด=faulty | V2 ทำให้เกิด=cause | O2 ไฟไหม้=fire-blaze
      clauses: 2=O
      not: เชื่อ กัน ว่า > มัน เป็น เชื่อ ว่า @hearsay-with(เชื่อกันว่า) / กัน เชื่อ ว่า @word-before-word(เชื่อ,กัน) / เชื่อ ว่า กัน @word-before-word(กัน,ว่า)
    said-or-believed.4:
      say: V มี=exist รายงาน=report>report-verb@hearsay-with(มีรายงานว่า) | L2 ว่า=that-clause | S2 บริษัทใหญ่=corporation ทั้งสอง=two:ทั้งสอง | V2 [ กำลัง=PROGRESSIVE ] วางแผน=plan-verb | V2b ควบรวมกิจการ=merger:ควบรวมกิจการ
      clauses: 2=O
      also:
        - S2 V L2 V2 V2b
        - มีรายงานว่าทั้งสองบริษัทใหญ่กำลังวางแผนควบรวมกิจการ
    said-or-believed.5:
      say: V ประเมิน=estimate [ กัน=PLURAL@people-in-general-with(กัน) ] | L2 ว่า=that-clause | S2 โครงการ=project [ นี้=this ] | V2 [ จะ=FUTURE ] ใช้เวลา=take-time | T2@duration-after-verb สิบ=ten>decade ปี=year>decade
      clauses: 2=O
      also: S2 V L2 V2 T2
      not: ประเมิน กัน ว่า > เป็น ประเมิน ว่า @word-not-needed(เป็น) / ประเมิน กัน ที่ @word-for-this-sense(ว่า,ที่) / กัน ประเมิน ว่า @word-before-word(ประเมิน,กัน)
    recommending-and-insisting.1:
      say: S [ ฉัน=i ] | V แนะนำ=recommend | L2 ให้=let:ให้>that-clause@ask-someone-with(ให้) | S2 [ คุณ=you ] | V2 สำรอง=make+backup | O2 ข้อมูล=data | X2 [ ไว้=DURATIVE ] | X [ ค่ะ=POLITE ]
      clauses: 2=O
      also: S V S2 L2 V2 O2 X2 X
      not: แนะนำ ให้ > แนะนำ ที่ / แนะนำ ซึ่ง @ask-someone-with(ให้) / ให้ แนะนำ @word-before-word(แนะนำ,ให้)
    recommending-and-insisting.2:
      say: S คุณโนวัก=ms-novak | V ยืนกราน=insist | L2 ให้=let:ให้>that-clause@ask-someone-with(ให้) | S2 พนักงาน=employee ทุก=every คน=CLASSIFIER | C2 ตรงเวลา=punctual
      clauses: 2=O
      also: คุณโนวักยืนกรานให้พนักงานตรงเวลาทุกคน
      not: ยืนกราน ให้ > ยืนกราน บน / ยืนกราน ซึ่ง @verb-takes-preposition(ยืนกราน,ให้) / ให้ ยืนกราน @word-before-word(ยืนกราน,ให้)
    recommending-and-insisting.3:
      say: S [ ฉัน=i ] | V เสนอ=suggest:เสนอ | L2 ให้=let:ให้>that-clause@verb-takes-preposition(เสนอ,ให้) | S2 [ เรา=we ] | V2 เลื่อน=postpone | O2 แคมเปญ=campaign โฆษณา=advertising | T2 ไปเป็น=until:ไปเป็น ฤดูใบไม้ผลิ=spring | X [ ค่ะ=POLITE ]
      clauses: 2=O
    recommending-and-insisting.4:
      say: S คนงาน=worker | V เรียกร้อง=demand | L2 ให้=let:ให้>that-clause@ask-someone-with(ให้) | S2 บริษัท=company | V2 ขึ้น=raise:ขึ้น | O2 ค่าจ้าง=wage
      clauses: 2=O
      also: S V S2 L2 V2 O2
      not: ให้ บริษัท ขึ้น > ให้ ขึ้น บริษัท @subject-before-verb / บริษัท สู่ ขึ้น @ask-someone-with(ให้) / ให้ บริษัท การ ขึ้น @plain-verb-with(ให้)
    recommending-and-insisting.5:
      say: S [ คุณ=you ] | V แนะนำ=recommend | L2 ให้=let:ให้>that-clause@ask-someone-with(ให้) | S2 [ ผม=i:ผม ] | V2 หา=look-for | O2 ผู้จำหน่าย=supplier [ ราย=CLASSIFIER ] อื่น=other | X ไหม=QUESTION | Xb [ ครับ=POLITE ]
      clauses: 2=O
      also: S V S2 L2 V2 O2 X Xb
    story.1:
      say: V ว่ากัน=say:ว่ากัน | L2 ว่า=that-clause | S2 ลูกค้า=client ราย=CLASSIFIER ใหม่=new ซึ่ง=RELATIVE เป็น=be นายธนาคาร=banker ผู้=RELATIVE ร่ำรวย=wealthy | V2 เกลียด=hate | O2 การ=NOMINALIZER รอ=wait
      clauses: 2=O
    story.2:
      say: S ฉัน=i | V ขอ=ask-request กำชับ=insist:กำชับ | L2 ให้=let:ให้>that-clause | S2 คุณ=you | V2 มาถึง=arrive>be | P2 ที่นี่=here | T2 พรุ่งนี้=tomorrow | T2b เก้า=nine โมง=oclock ตรง=precisely:ตรง | X นะคะ=POLITE
      clauses: 2=O
    story.3:
      say: S มีอา=mia | V มา=come>arrive | M สาย=late-adv ยี่สิบ=twenty นาที=minute _ | L2 และ=and | V2 เดิน=walk เข้า=enter | P2 ห้องประชุม=conference-room ที่=RELATIVE ว่างเปล่า=empty | M2 อย่างประหม่า=nervously
      clauses: 2=main
    story.4:
      say: S เรา=we | V เสีย=lose:เสีย | O ลูกค้า=client | X ไปแล้ว=already:ไปแล้ว | M เพราะ=because-of ฉัน=i | Xb หรือเปล่า=QUESTION | Xc คะ=POLITE
    story.5:
      say: V คาด=expect | L2 ว่า=that-clause | S2 เขา=he | V2 จะ=FUTURE มา=come | T2 สิบ=ten โมง=oclock | X ค่ะ=POLITE _ | L3 แต่=but | S3 ฉัน=i | V3 บอก=say | O3 เก้า=nine โมง=oclock | L4 เพราะ=because | V4 รู้จัก=know:รู้จัก | O4 คุณ=you | M4 ดี=well
      clauses: 2=O 3=main 4=under-3
  questions:
    - มีอามาสายเท่าไร | ยี่สิบนาที | ห้านาที | หนึ่งชั่วโมง
    - ทำไมลูกค้าไม่อยู่ที่นั่น | ยังไม่ถึงเวลาประชุม | เขากลับไปแล้ว | เขาตกรถไฟ

two-sides:
  title: สองด้าน
  patterns:
    contrasting-facts:
      name: เทียบข้อเท็จจริงสองอย่าง
      shape:
        - S V ส่วน S V
        - S V ในขณะที่ S V
      notes: whereas-with(ส่วน) whereas-with(ในขณะที่) linker-between-clauses
    despite-obstacles:
      name: สิ่งที่ยังเป็นจริงแม้มีอุปสรรค
      shape:
        - แม้ S จะ+V S ก็ V
        - ต่อให้ S V S ก็ จะ+V
      notes: despite-with(แม้) even-if-with(ต่อให้) linker-after-subject
  sentences:
    contrasting-facts.1:
      say: S โอมาร์=omar | V เป็น=be | C คนมองโลกในแง่ดี=optimist _ | L2 ส่วน=whereas:ส่วน@whereas-with(ส่วน) | S2 ภรรยา=wife [ ของเขา=his ] | V2 เป็น=be | C2 คนมองโลกในแง่ร้าย=pessimist
      clauses: 2=main
      also: S2 V2 C2 _ L2 S V C
      not: ส่วน ภรรยา ของเขา > ภรรยา ของเขา ส่วน @linker-between-clauses / แทน ภรรยา ของเขา / ที่ไหน ภรรยา ของเขา @whereas-with(ส่วน)
    contrasting-facts.2:
      say: S ฉัน=i | V ชอบ=like | O สถาปัตยกรรม=architecture ร่วมสมัย=contemporary _ | L2 ส่วน=whereas:ส่วน@whereas-with(ส่วน) | S2 พี่ชาย=older-brother | V2 ชอบ=like>prefer | O2 ปราสาท=castle ยุคกลาง=medieval | M2 [ มากกว่า=more:มากกว่า>prefer ]
      clauses: 2=main
      also: S2 V2 O2 M2 _ L2 S V O
    contrasting-facts.3:
      say: S ประชากร=population ในเมือง=urban | V [ กำลัง=PROGRESSIVE ] เพิ่มขึ้น=grow:เพิ่มขึ้น _ | L2 ในขณะที่=whereas@whereas-with(ในขณะที่) | S2 [ ประชากร=population ] ในชนบท=rural | V2 [ กำลัง=PROGRESSIVE ] ลดลง=shrink:ลดลง
      clauses: 2=main
      also: L2 S V _ S2 V2 / L2 S2 V2 _ S V / S2 V2 _ L2 S V
    contrasting-facts.4:
      say: S พี่=you:พี่@kin-term-as-pronoun(พี่) | V มี=have | O เงินเดือน=salary คงที่=fixed _ | L2 ส่วน=whereas:ส่วน@whereas-with(ส่วน) | S2 รายได้=income ของผม=my:ของผม | V2 เปลี่ยน=change-intransitive:เปลี่ยน | T2 ทุก=every เดือน=month
      clauses: 2=main
      also:
        - S2 V2 T2 _ L2 S V O
        - เงินเดือนพี่คงที่ _ ส่วนรายได้ของผมเปลี่ยนทุกเดือน
      not: ส่วน รายได้ ของผม > รายได้ ของผม ส่วน @linker-between-clauses / แทน รายได้ ของผม / ระหว่าง รายได้ ของผม @whereas-with(ส่วน)
    contrasting-facts.5:
      say: S นกฮูก=owl | T มัก=usually:มัก | V ล่าเหยื่อ=hunt:ล่าเหยื่อ | Tb [ ตอน=at:ตอน ] กลางคืน=night:กลางคืน _ | L2 ในขณะที่=whereas@whereas-with(ในขณะที่) | S2 นกอินทรี=eagle | V2 ล่าเหยื่อ=hunt:ล่าเหยื่อ | T2 [ ตอน=in:ตอน ] กลางวัน=daytime
      clauses: 2=main
      also: L2 S T V Tb _ S2 V2 T2 / L2 S2 V2 T2 _ S T V Tb / S2 V2 T2 _ L2 S T V Tb
      not: ในขณะที่ นกอินทรี ล่าเหยื่อ > นกอินทรี ล่าเหยื่อ ในขณะที่ @linker-between-clauses / ในขณะที่ ล่าเหยื่อ นกอินทรี @subject-before-verb / แทน นกอินทรี ล่าเหยื่อ @whereas-with(ในขณะที่)
    despite-obstacles.1:
      say: L2 แม้=despite:แม้@despite-with(แม้) | S2 ฝน=rain | V2 [ จะ=AUXILIARY ] ตก=fall>rain | M2 หนัก=heavy-intense _ | S เธอ=she | L ก็=LINKER | V วิ่ง=run>finish | O มาราธอน=marathon ครั้งแรก=first:ครั้งแรก | Vb@result-after-verb จนจบ=until+finish
      also:
        - S V O Vb L2 S2 V2 M2 ~L
        - S L V O Vb _ L2 S2 V2 M2
      not: เธอ ก็ วิ่ง > ก็ เธอ วิ่ง @linker-after-subject / เธอ วิ่ง ก็ @linker-before-verb / เธอ จึง วิ่ง @word-for-this-sense(ก็,จึง)
    despite-obstacles.2:
      say: L2 ต่อให้=even-if@even-if-with(ต่อให้) | S2 ไม่มีใคร=nobody | V2 ตีพิมพ์=publish | O2 นิยาย=novel [ ของผม=my:ของผม ] _ | S ผม=i:ผม | L ก็=LINKER | V จะ=FUTURE เขียน=write ต่อไป=continue:ต่อไป
      also:
        - S V _ L2 S2 V2 O2 ~L
        - S L V _ L2 S2 V2 O2
        - ต่อให้ไม่มีใครตีพิมพ์ _ ผมก็จะเขียนนิยายของผมต่อไป
        - L2 S2 V2 O2 _ L V ~S
        - ผมจะเขียนนิยายของผมต่อไป _ ต่อให้ไม่มีใครตีพิมพ์
        - ต่อให้จะไม่มีใครตีพิมพ์นิยายของผม _ ผมก็เขียนต่อไป
      not: ผม ก็ จะ > ก็ ผม จะ @linker-after-subject / ผม จะ ก็ @word-before-word(ก็,จะ) / ผม จึง จะ @fixed-pair(ต่อให้,ก็)
    despite-obstacles.3:
      say: L2 แม้=despite:แม้@despite-with(แม้) | S2 เงินบำนาญ=pension | C2 [ จะ=AUXILIARY ] ไม่มาก=modest-small:ไม่มาก _ | S เขา=he | L ก็=LINKER | V ช่วย=help | O เพื่อนบ้าน=neighbor | M อย่างใจกว้าง=generously | T เสมอ=always
      also:
        - S V O M T _ L2 S2 C2 ~L
        - S L V O M T _ L2 S2 C2 / L2 S2 S C2 _ L V O M T
        - แม้เงินบำนาญไม่มาก _ เขาก็จะช่วยเพื่อนบ้านอย่างใจกว้างเสมอ
        - เขาจะช่วยเพื่อนบ้านอย่างใจกว้างเสมอ _ แม้เงินบำนาญไม่มาก
    despite-obstacles.4:
      say: L2 ต่อให้=even-if@even-if-with(ต่อให้) | S2 กฎ=rule | V2 ดู=seem:ดู | C2 ไร้สาระ=absurd _ | S พวกเธอ=you-plural:พวกเธอ | L ก็=LINKER | V ต้อง=must ทำตาม=obey:ทำตาม
      also:
        - S V S2 _ L2 V2 C2 / S V _ L2 S2 V2 C2 ~L
        - L2 V2 C2 _ S L V S2
        - S L V S2 _ L2 V2 C2 / S L V _ L2 S2 V2 C2
      not: พวกเธอ ก็ ต้อง > ก็ พวกเธอ ต้อง @linker-after-subject / พวกเธอ ต้อง ก็ @word-before-word(ก็,ต้อง) / พวกเธอ จึง ต้อง @fixed-pair(ต่อให้,ก็)
    despite-obstacles.5:
      say: L2 แม้=despite:แม้@despite-with(แม้) | V2 [ จะ=AUXILIARY ] เจอ=meet:เจอ | O2 อุปสรรค=setback หลาย=several ครั้ง=time-occasion _ | S เรา=we | L [ ก็=LINKER ] | T ยัง=still | V มอง=look>optimistic | O ผลลัพธ์=outcome | M ในแง่ดี=optimistic:ในแง่ดี
      also:
        - S L T V O M _ L2 V2 O2
        - L2 S V2 O2 _ L T V O M
        - S L2 V2 O2 _ L T V O M
    story.1:
      say: S นีน่า=nina | V อยาก=want | Vb ดู=watch | O ดาว=star _ | L2 ส่วน=whereas:ส่วน | S2 ลีโอ=leo | V2 อยาก=want | V2b อยู่=stay | P2 ข้าง=next-to เตาผิง=fireplace
      clauses: 2=main
    story.2:
      say: L2 ต่อให้=even-if | V2 ต้อง=must ไป=go | M2 คนเดียว=alone _ | S หนู=i:หนู@kin-term-as-pronoun(หนู) | L ก็=LINKER | V จะ=FUTURE ขึ้น=up>go | P เนินเขา=hill
    story.3:
      say: L2 แม้=despite:แม้ | S2 ลม=wind | C2 จะ=AUXILIARY เย็นเฉียบ=icy _ | S ลีโอ=leo | L ก็=LINKER | V แบก=carry:แบก | O กล้องโทรทรรศน์=telescope | R ให้=give เธอ=she>her _ | L3 และ=and | V3 บ่น=grumble | T3 ตลอดเวลา=constantly
      clauses: 3=main
    story.4:
      say: P บน=on ยอด=top เนิน=hill:เนิน _ | S เขา=he | V ส่อง=look+through | O กล้องโทรทรรศน์=telescope | L2 แล้ว=then:แล้ว>and | V2 อ้าปากค้าง=gasp | M2 ด้วย=with:ด้วย ความประหลาดใจ=amazement
      clauses: 2=main
    story.5:
      say: T สอง=two ชั่วโมง=hour ต่อมา=later _ | S นีน่า=nina | V อยาก=want | Vb กลับ=return>go | P บ้าน=home | M ใจจะขาด=desperately:ใจจะขาด _ | L2 ส่วน=whereas:ส่วน | S2 ลีโอ=leo | V2 ไม่ยอม=refuse:ไม่ยอม | V2b กลับ=return>leave
      clauses: 2=main
  questions:
    - ระหว่างทางขึ้นเนินลีโอทำอะไร | แบกกล้องโทรทรรศน์ | ร้องเพลง | ถ่ายรูป
    - สุดท้ายใครอยากกลับบ้าน | นีน่า | ลีโอ | ทั้งสองคน
