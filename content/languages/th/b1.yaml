people-and-things:
  title: ผู้คนและสิ่งของ
  patterns:
    one-who-does:
      name: บอกว่าคนไหนหรือสิ่งไหนด้วยสิ่งที่ทำ
      shape:
        - S V O ที่ V O
        - S ที่ V … V C
      notes: relative-with(ที่) relative-after-noun
    thing-acted-on:
      name: บอกว่าสิ่งไหนด้วยสิ่งที่มีคนทำกับมัน
      shape:
        - S ที่ S V C
        - S V O ที่ S V
      notes: relative-with(ที่) relative-after-noun word-never-changes(ที่)
  sentences:
    one-who-does.1:
      say: S ผม=i:ผม | V รู้จัก=know-person | O ช่าง=mechanic:ช่าง | L2 ที่=RELATIVE@relative-with(ที่) | V2 ซ่อม=repair | O2 มอเตอร์ไซค์=motorcycle เก่า=old
      clauses: 2=in-O
      also: S V O V2 O2 ~L2
      not: ช่าง ที่ ซ่อม > ช่าง ใคร ซ่อม @word-for-this-sense(ที่,ใคร) / ช่าง ว่า ซ่อม @word-for-this-sense(ที่,ว่า) / ที่ ซ่อม ช่าง @relative-after-noun
    one-who-does.2:
      say: S ผู้หญิง=woman | L2 ที่=RELATIVE@relative-with(ที่) | V2 อยู่=live:อยู่ | P2 ชั้นบน=upstairs | V เป็น=be | C สถาปนิก=architect
      clauses: 2=in-S
      also: S P2 V C ~L2 ~V2
      not: ผู้หญิง ที่ อยู่ ชั้นบน > ผู้หญิง ใคร อยู่ ชั้นบน @word-for-this-sense(ที่,ใคร) / อยู่ ชั้นบน ที่ ผู้หญิง / ชั้นบน อยู่ ผู้หญิง @relative-after-noun
    one-who-does.3:
      say: S นี่=this:นี่ | V ใช่=be:ใช่ | C เรือข้ามฟาก=ferry | L2 [ ที่=RELATIVE@relative-with(ที่) ] | V2 ไป=go | P2 เกาะ=island | X ไหม=QUESTION
      clauses: 2=in-C
      also:
        - S C L2 V2 P2 V X
        - เรือข้ามฟากนี่ไปเกาะใช่ไหม
        - เรือข้ามฟากนี่ไปเกาะไหม
    one-who-does.4:
      say: S เรา=we | V ต้องการ=need | O อาสาสมัคร=volunteer | L2 ที่=RELATIVE@relative-with(ที่) | V2 พูด=speak | O2 สอง=two ภาษา=language | M2 [ ได้=can ] คล่อง=fluently
      clauses: 2=in-O
      also:
        - S V O L2 V2 M2 O2
        - เราต้องการอาสาสมัครที่พูดได้สองภาษาคล่อง
    one-who-does.5:
      say: S เพื่อนบ้าน=neighbor [ ของฉัน=my ] | V มี=have | O ลูกหมา=puppy | L2 [ ที่=RELATIVE@relative-with(ที่) ] | V2 เห่า=bark | T2@duration-after-verb ทั้ง=whole>all คืน=night
      clauses: 2=in-O
      not: ลูกหมา ที่ เห่า ทั้ง คืน > ลูกหมา ไหน เห่า ทั้ง คืน @word-for-this-sense(ที่,ไหน) / ลูกหมา ว่า เห่า ทั้ง คืน @word-for-this-sense(ที่,ว่า) / ทั้ง คืน เห่า ที่ ลูกหมา @relative-after-noun
    thing-acted-on.1:
      say: S พาย=pie | L2 ที่=RELATIVE@relative-with(ที่) | S2 ทอม=tom | V2 อบ=bake | C อร่อย=delicious [ มาก=very ]
      clauses: 2=in-S
      not: พาย ที่ ทอม อบ > ทอม อบ ที่ พาย @relative-after-noun / พาย ว่า ทอม อบ @word-for-this-sense(ที่,ว่า) / พาย ที่ อบ ทอม @subject-before-verb
    thing-acted-on.2:
      say: S [ ฉัน=i ] | V เปิด=open | O เอกสาร=document | L2 ที่=RELATIVE@relative-with(ที่) | S2 คุณ=you | V2 ส่ง=send [ มา=DIRECTIONAL ] | Vb ไม่=not ได้=can | X [ ค่ะ=POLITE ]
      clauses: 2=in-O
      also: O L2 S2 V2 _ S V Vb X
    thing-acted-on.3:
      say: S ซาร่า=sara | V ใส่=wear | O สร้อยคอ=necklace | L2 ที่=RELATIVE@relative-with(ที่) | S2 โอมาร์=omar | V2 ให้=give | R2 [ เธอ=she ]
      clauses: 2=in-O
      not: สร้อยคอ ที่ โอมาร์ ให้ > สร้อยคอ ว่า โอมาร์ ให้ @word-for-this-sense(ที่,ว่า) / ที่ โอมาร์ สร้อยคอ ให้ / โอมาร์ ให้ ที่ สร้อยคอ @relative-after-noun
    thing-acted-on.4:
      say: S นักบัญชี=accountant | L2 ที่=RELATIVE@relative-with(ที่) | S2 เรา=we | V2 จ้าง=hire | C เชื่อถือได้=reliable มาก=very | X [ ค่ะ=POLITE ]
      clauses: 2=in-S
      not: นักบัญชี ที่ เรา จ้าง > นักบัญชี ใคร เรา จ้าง @word-for-this-sense(ที่,ใคร) / เรา จ้าง ที่ นักบัญชี @relative-after-noun / นักบัญชี ว่า เรา จ้าง @word-for-this-sense(ที่,ว่า)
    thing-acted-on.5:
      say: S ของที่ระลึก=souvenir | L2 ที่=RELATIVE@relative-with(ที่) | S2 [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V2 ซื้อ=buy [ มา=DIRECTIONAL ] | V อยู่=be:อยู่ | P ที่ไหน=where+QUESTION
      clauses: 2=in-S
    story.1:
      say: S มีอา=mia | V หา=look-for>find | O ถุงมือ=glove | L2 ที่=RELATIVE | S2 เธอ=she | V2 ถัก=knit | T2 เมื่อ=in:เมื่อ ฤดูหนาว=winter ที่แล้ว=last-previous | Vb@result-after-verb ไม่=not เจอ=find
      clauses: 2=in-O
    story.2:
      say: S เธอ=she | V ไป=go ถาม=ask | O คุณซิลวา=mr-silva _ | Ob@aside-after-phrase เพื่อนบ้าน=neighbor | L2 ที่=RELATIVE | V2 สังเกตเห็น=notice | O2 ทุกอย่าง=everything
      clauses: 2=in-Ob
    story.3:
      say: S ผม=i:ผม | V รู้จัก=know-person | O ขโมย=thief ราย=CLASSIFIER หนึ่ง=one | L2 ที่=RELATIVE | V2 ชอบ=like ฉก=steal:ฉก | O2 ของ=thing:ของ นุ่มๆ=soft _ อุ่นๆ=warm _ | X ครับ=POLITE
      clauses: 2=in-O
    story.4:
      say: P ที่=at ชั้นใต้ดิน=basement บ้าน=house เขา=he>his _ | S ลูกแมว=kitten ตัว=CLASSIFIER จิ๋ว=tiny สาม=three ตัว=CLASSIFIER | V นอนหลับ=sleep:นอนหลับ อยู่=PROGRESSIVE | Pb บน=on ถุงมือ=glove
    story.5:
      say: S มีอา=mia | V ให้อภัย=forgive | O แม่=mother แมว=cat _ | L2 แถม=and:แถม | V2 เอา=take>bring | O2 ผ้าพันคอ=scarf | R2 มา=DIRECTIONAL ให้=give>she | X2 ด้วย=also
      clauses: 2=main
  questions:
    - ถุงมืออยู่ที่ไหน | ที่ชั้นใต้ดิน | ในสวน | ใต้เตียง
    - มีอาเอาอะไรมาให้แม่แมว | ผ้าพันคอ | นม | หมอน

arrangements:
  title: นัดหมายและตกลงกัน
  patterns:
    real-condition:
      name: บอกเงื่อนไขและผล
      shape:
        - ถ้า S V S จะ+V
        - S จะ+V ถ้า S V
      notes: condition-with(ถ้า) linker-first future-with(จะ)
    exception-or-requirement:
      name: บอกข้อยกเว้นหรือข้อแม้
      shape:
        - S จะไม่+V เว้นแต่ S จะ+V
        - S V ได้ ขอแค่ V
      notes: unless-with(เว้นแต่) provided-with(ขอแค่)
  sentences:
    real-condition.1:
      say: L2 ถ้า=if@condition-with(ถ้า) | T2 พรุ่งนี้=tomorrow | V2 ฝนตก=rain-verb _ | S เรา=we | V [ จะ=FUTURE ] ยกเลิก=cancel | O ปิกนิก=picnic
      also:
        - (L2 V2 T2 / T2 L2 V2) _ S V O / S V O L2 (T2 V2)
        - T2 S V O L2 V2
        - S V O T2 L2 V2
      not: ถ้า พรุ่งนี้ ฝนตก > พรุ่งนี้ ฝนตก ถ้า @linker-first / ถ้า พรุ่งนี้ คือ ฝนตก @word-not-needed(คือ) / ว่า พรุ่งนี้ ฝนตก @condition-with(ถ้า)
    real-condition.2:
      say: L2 ถ้า=if@condition-with(ถ้า) | V2 ลงทะเบียน=register | T2 วันนี้=today _ | S [ คุณ=you ] | V [ จะ=FUTURE ] ได้=get | O ส่วนลด=discount | X [ ค่ะ=POLITE ]
      also:
        - (L2 S V2 T2 / (L2 T2) S V2) _ V O X / (L2 T2) V2 _ S V O X / S V O (L2-V2-T2 X)
        - V2 T2 _ S V O X / S V2 T2 V O X ~L2
        - T2 L2 S V2 _ V O X
        - S V O L2 T2 V2 X
    real-condition.3:
      say: L2 ถ้า=if@condition-with(ถ้า) | V2 ปวด=pain:ปวด | M2 มากขึ้น=more>become+bad _ | V โทรหา=call:โทรหา+IMPERATIVE | O [ ฉัน=i ] | T ทันที=immediately | X [ นะคะ=POLITE ]
      also:
        - V O T (X L2-V2-M2)
        - V O T L2 V2 M2 X
    real-condition.4:
      say: L2 ถ้า=if@condition-with(ถ้า) | S2 ลีโอ=leo | V2 ได้=get | O2 วีซ่า=visa _ | S [ เขา=he ] | L [ ก็=then:ก็ ] | V [ จะ=FUTURE ] บิน=fly | P ไป=go>to อินเดีย=india
      also: S2 L V P L2 S V2 O2 / L2 S V2 O2 _ S2 L V P / S2 L2 V2 O2 _ S L V P
      not: เขา ก็ จะ บิน > ก็ เขา จะ บิน @linker-after-subject / เขา จะ ก็ บิน @word-before-word(ก็,จะ) / เขา จะ เป็น บิน @word-not-needed(เป็น)
    real-condition.5:
      say: L2 ถ้า=if@condition-with(ถ้า) | S2 รองเท้าแตะ=sandal | V2 [ ใส่=wear ] ไม่=not พอดี=fit:พอดี _ | S [ ฉัน=i ] | V ขอ=ask-for>get | O เงินคืน=refund | Vb ได้=can | X ไหม=QUESTION
      also:
        - S V O Vb X _ L2 S2 V2
        - ถ้าใส่รองเท้าแตะไม่พอดี _ ฉันขอเงินคืนได้ไหม
        - ฉันขอเงินคืนได้ไหม _ ถ้าใส่รองเท้าแตะไม่พอดี
        - S2 L2 V2 _ S V O Vb X
        - ถ้าฉันใส่รองเท้าแตะไม่พอดี _ ขอเงินคืนได้ไหม
      not: ถ้า รองเท้าแตะ ใส่ ไม่ พอดี > รองเท้าแตะ ใส่ ไม่ ถ้า พอดี @linker-first / หรือไม่ รองเท้าแตะ ใส่ ไม่ พอดี @word-for-this-sense(ถ้า,หรือไม่) / ถ้า รองเท้าแตะ ใส่ พอดี ไม่ @negation-before-denied
    exception-or-requirement.1:
      say: S [ ฉัน=i ] | V [ จะ=FUTURE ] ไม่=not โทรหา=call:โทรหา | O [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] _ | L2 เว้นแต่=unless@unless-with(เว้นแต่) | V2 [ จะ=FUTURE ] มี=exist>be | O2 เรื่อง=matter>it ด่วน=urgent
      also:
        - L2 V2 O2 _ S V O
        - V O _ L2 S V2 O2
      not: เว้นแต่ จะ มี เรื่อง ด่วน > จะ มี เรื่อง ด่วน เว้นแต่ / จะ เว้นแต่ มี เรื่อง ด่วน @linker-first / เว้นแต่ จะ มี ด่วน เรื่อง @adjective-after-noun
    exception-or-requirement.2:
      say: S [ เธอ=you:เธอ ] | V ยืม=borrow | O รถตู้=van พี่=i:พี่>my@kin-term-as-pronoun(พี่) | Vb ได้=may-allowed _ | L2 ขอแค่=as-long-as:ขอแค่@provided-with(ขอแค่) | V2 ขับ=drive:ขับ | M2 ระวังๆ=carefully:ระวังๆ
      also:
        - L2 V2 M2 _ S V O Vb / O S V Vb _ L2 V2 M2 / V O Vb _ L2 S V2 M2
        - L2 S V2 M2 _ V O Vb
      not: ขอแค่ ขับ ระวังๆ > ขับ ระวังๆ ขอแค่ @linker-first / ยาวเท่า ขับ ระวังๆ @word-for-this-sense(ขอแค่,ยาวเท่า) / ขอแค่ ขับ เป็น ระวังๆ @word-not-needed(เป็น)
    exception-or-requirement.3:
      say: S เรา=we | V [ จะ=FUTURE ] ไม่=not ได้=get | O โต๊ะ=table _ | L2 เว้นแต่=unless@unless-with(เว้นแต่) | S2 [ เรา=we ] | V2 [ จะ=FUTURE ] จอง=book-verb>have+reservation [ ไว้=DURATIVE ]
      also:
        - L2 S2 V2 _ S V O
        - V O _ L2 S V2 ~S2
    exception-or-requirement.4:
      say: S โฮสเทล=hostel ไหน=any:ไหน | V ก็ได้=fine-acceptable:ก็ได้ _ | L2 ขอแค่=as-long-as:ขอแค่@provided-with(ขอแค่) | C2 สะอาด=clean
      also: L2 C2 _ S V
      not: ขอแค่ สะอาด > สะอาด ขอแค่ @linker-first / ขอแค่ เป็น สะอาด @adjective-is-verb / นานเท่า สะอาด @word-for-this-sense(ขอแค่,นานเท่า)
    exception-or-requirement.5:
      say: S วงออร์เคสตรา=orchestra | V [ จะ=FUTURE ] เล่น=play-music | P กลางแจ้ง=outdoors _ | L2 เว้นแต่=unless@unless-with(เว้นแต่) | V2 [ จะ=FUTURE ] มี=exist | O2 พายุ=storm
      also: L2 V2 O2 _ S V P
    story.1:
      say: L2 ถ้า=if | T2 วันเสาร์=saturday | S2 เธอ=you:เธอ | V2 มา=come ช่วย=help เลี้ยงลูก=babysit:เลี้ยงลูก _ | S พี่=i:พี่@kin-term-as-pronoun(พี่) | V จะ=FUTURE ทำ=make>cook | O อาหารเย็น=dinner | R ให้=give>you | Vb@verbs-in-time-order กิน=eat
    story.2:
      say: S นีน่า=nina | V ลังเล=hesitate _ | L2 เพราะ=because | T2 ยัง=still | V2 จำ=remember | O2 ซุป=soup กะหล่ำปลี=cabbage สุดสยอง=horrible:สุดสยอง ของเขา=his | V2b ได้=can>remember
    story.3:
      say: S พี่=i:พี่@kin-term-as-pronoun(พี่) กับ=with>and ซาร่า=sara | V จะ=FUTURE อด=miss-event:อด ดู=watch | O คอนเสิร์ต=concert แจ๊ส=jazz _ | L2 เว้นแต่=unless | S2 เธอ=you:เธอ | V2 จะ=FUTURE ช่วย=help
    story.4:
      say: S หนู=i:หนู@kin-term-as-pronoun(หนู) | V จะ=FUTURE มา=come _ | L2 ขอแค่=as-long-as:ขอแค่ | S2 พี่=you:พี่@kin-term-as-pronoun(พี่) | V2 สัญญา=promise | L3 ว่า=that-clause | V3 จะ=FUTURE ไม่=not ทำอาหาร=cook
      clauses: 3=O2
    story.5:
      say: T พอ=when-link:พอ ถึง=reach วันเสาร์=saturday _ | S โอมาร์=omar | V สั่ง=order | O พิซซ่า=pizza _ | L2 และ=and | S2 ลูกสาว=daughter เขา=he>his | L2b ก็=LINKER | V2 ขอบคุณ=thank | O2 นีน่า=nina | M2 ยกใหญ่=warmly:ยกใหญ่
      clauses: 2=main
  questions:
    - โอมาร์กับซาร่าอยากไปไหน | ไปดูคอนเสิร์ต | ไปงานแต่งงาน | ไปร้านอาหาร
    - โอมาร์ต้องสัญญาว่าอะไร | จะไม่ทำอาหาร | จะไม่มาสาย | จะไม่ร้องเพลง

what-happened:
  title: เกิดอะไรขึ้น
  patterns:
    background-and-event:
      name: เล่าว่ากำลังทำอะไรอยู่ตอนเกิดเหตุ
      shape:
        - S กำลัง+V อยู่ ตอนที่ S V
        - S V ขณะที่ กำลัง+V
      notes: progressive-with(กำลัง) when-with(ตอนที่) accompanying-with(ขณะที่)
    before-after-doing:
      name: บอกว่าทำอะไรก่อนหรือหลัง
      shape:
        - S V ก่อน V
        - หลังจาก V S ก็ V
      notes: before-with(ก่อน) after-with(หลังจาก) shared-subject
  sentences:
    background-and-event.1:
      say: S ผม=i:ผม | V กำลัง=PROGRESSIVE@progressive-with(กำลัง) รีด=iron-verb | O เสื้อเชิ้ต=shirt | X อยู่=PROGRESSIVE | L2 ตอนที่=when-link:ตอนที่ | S2 โทรศัพท์=phone | V2 ดัง=ring-verb
      also:
        - L2 S2 V2 _ S V O X / L2 S V O X _ S2 V2
        - S2 V2 L2 S V O X
        - S V O L2 S2 V2 / L2 S2 V2 _ S V O / L2 S V O _ S2 V2 / S2 V2 L2 S V O ~X
        - ผมรีดเสื้อเชิ้ตอยู่ตอนที่โทรศัพท์ดัง
        - ตอนที่โทรศัพท์ดัง _ ผมรีดเสื้อเชิ้ตอยู่
        - โทรศัพท์ดังตอนที่ผมรีดเสื้อเชิ้ตอยู่
        - ตอนที่ผมรีดเสื้อเชิ้ตอยู่ _ โทรศัพท์ดัง
      not: กำลัง รีด > รีด กำลัง @marker-before-verb(กำลัง) / เป็น รีด @progressive-with(กำลัง) / เคย กำลัง รีด @word-not-needed(เคย)
    background-and-event.2:
      say: S นีน่า=nina | V เจ็บ=hurt-injure:เจ็บ | O ข้อมือ=wrist | L2 ขณะที่=while@accompanying-with(ขณะที่) | V2 [ กำลัง=PROGRESSIVE ] เล่น=play | O2 เทนนิส=tennis
      also:
        - L2 V2 O2 _ S (V O) / S O V L2 V2 O2
        - O S V L2 V2 O2 / L2 S V2 O2 _ V O
      not: ขณะที่ กำลัง เล่น เทนนิส > กำลัง เล่น เทนนิส ขณะที่ @linker-first / ขณะที่ เล่น กำลัง เทนนิส @marker-before-verb(กำลัง) / ขณะที่ เป็น เล่น เทนนิส @progressive-with(กำลัง)
    background-and-event.3:
      say: S เรา=we | V กำลัง=PROGRESSIVE@progressive-with(กำลัง) ข้าม=cross | O สะพาน=bridge | X อยู่=PROGRESSIVE | L2 ตอนที่=when-link:ตอนที่ | S2 เครื่องยนต์=engine | V2 ดับ=stop:ดับ
      also:
        - L2 S2 V2 _ S V O X / L2 S V O X _ S2 V2 / S2 V2 L2 S V O X
        - S V O L2 S2 V2 / L2 S2 V2 _ S V O / L2 S V O _ S2 V2 / S2 V2 L2 S V O ~X
        - เราข้ามสะพานอยู่ตอนที่เครื่องยนต์ดับ
        - ตอนที่เครื่องยนต์ดับ _ เราข้ามสะพานอยู่
        - เครื่องยนต์ดับตอนที่เราข้ามสะพานอยู่
        - ตอนที่เราข้ามสะพานอยู่ _ เครื่องยนต์ดับ
      not: ตอนที่ เครื่องยนต์ ดับ > เครื่องยนต์ ดับ ตอนที่ / เครื่องยนต์ ตอนที่ ดับ @linker-first / เมื่อไร เครื่องยนต์ ดับ @word-for-this-sense(ตอนที่,เมื่อไร)
    background-and-event.4:
      say: L2 ขณะที่=while@accompanying-with(ขณะที่) | S2 ทุกคน=everyone | V2 [ กำลัง=PROGRESSIVE ] นอนหลับ=sleep:นอนหลับ _ | S โจร=burglar | L [ ก็=LINKER ] | V เข้า=enter [ มา=DIRECTIONAL ] | P [ ใน=in ] บ้าน=house
      also:
        - S V P L2 S2 V2
        - ขณะที่ทุกคนกำลังนอนหลับ _ โจรก็เข้าบ้านมา
        - โจรเข้าบ้านมาขณะที่ทุกคนกำลังนอนหลับ
    background-and-event.5:
      say: L2 ตอนที่=when-link:ตอนที่ | V2 ได้ยิน=hear | O2 เสียง=noise ระเบิด=explosion:ระเบิด _ | S [ คุณ=you ] | V [ กำลัง=PROGRESSIVE@progressive-with(กำลัง) ] ทำ=do | O อะไร=what+QUESTION | X [ อยู่=PROGRESSIVE ] | Xb [ ครับ=POLITE ]
      also: S V O X (Xb L2-V2-O2) / L2 S V2 O2 _ V O X Xb
    before-after-doing.1:
      say: V ล้าง=wash+IMPERATIVE | O มือ=hand | L2 ก่อน=before@before-with(ก่อน) | V2 แตะ=touch | O2 แผล=wound | X [ นะ=SOFTENER ]
      also: L2 V2 O2 _ V O X / V O X _ L2 V2 O2
      not: ก่อน แตะ แผล > แผล แตะ ก่อน @linker-first / หน้า แตะ แผล @word-for-this-sense(ก่อน,หน้า) / ก่อน ของ แตะ แผล @word-not-needed(ของ)
    before-after-doing.2:
      say: L2 หลังจาก=after@after-with(หลังจาก) | V2 รื้อ=unpack:รื้อ | O2 กระเป๋าเดินทาง=suitcase | V2b@result-after-verb [ เสร็จ=finish>unpack ] _ | S มีอา=mia | L [ ก็=LINKER ] | V งีบ=nap:งีบ | T@duration-after-verb สักพัก=moment:สักพัก>short
      also:
        - S V T L2 V2 O2 V2b / L2 S V2 O2 V2b _ L V T
        - S L2 V2 O2 V2b L V T
      not: หลังจาก รื้อ กระเป๋าเดินทาง > รื้อ กระเป๋าเดินทาง หลังจาก @linker-first / ข้างหลัง รื้อ กระเป๋าเดินทาง @word-for-this-sense(หลังจาก,ข้างหลัง) / หลังจาก ของ รื้อ กระเป๋าเดินทาง @word-not-needed(ของ)
    before-after-doing.3:
      say: S ผม=i:ผม | V ดู=look:ดู>check | O พยากรณ์อากาศ=forecast | L2 ก่อน=before@before-with(ก่อน) | V2 [ ไป=go ] ตกปลา=fish-verb | T เสมอ=always
      also:
        - S V O T L2 V2 / L2 V2 _ S V O T
        - L2 S V2 _ V O T
      not: ก่อน ไป ตกปลา > ก่อน ของ ไป ตกปลา @word-not-needed(ของ) / ข้างหน้า ไป ตกปลา @word-for-this-sense(ก่อน,ข้างหน้า) / ก่อน ว่า ไป ตกปลา @word-not-needed(ว่า)
    before-after-doing.4:
      say: L2 หลังจาก=after@after-with(หลังจาก) | S2 เนย=butter | V2 ละลาย=melt | X2 [ แล้ว=already ] _ | V ใส่=add:ใส่+IMPERATIVE | O ส่วนผสม=ingredient:ส่วนผสม ที่เหลือ=other:ที่เหลือ
      also:
        - V O L2 S2 V2 X2
        - S2 V2 X2 V O ~L2
    before-after-doing.5:
      say: S พวกเขา=they | V หารือ=discuss | O [ เรื่อง=about:เรื่อง ] ข้อตกลง=agreement | L2 ก่อน=before@before-with(ก่อน) | V2 [ จะ=FUTURE ] เซ็น=sign
      also:
        - L2 V2 _ S V O
        - พวกเขาหารือก่อนจะเซ็นข้อตกลง
        - ก่อนจะเซ็นข้อตกลง _ พวกเขาหารือ
        - พวกเขาจะหารือเรื่องข้อตกลงก่อนเซ็น
      notes: shared-subject left-unsaid
    story.1:
      say: S ลีโอ=leo | V กำลัง=PROGRESSIVE รอ=wait อยู่=PROGRESSIVE | P ที่=at สนามบิน=airport | M กับ=with มีอา=mia _ | L2 ตอนที่=when-link:ตอนที่ | S2 เขา=he | V2 รู้ตัว=notice:รู้ตัว | L3 ว่า=that-clause | V3 มี=exist ปัญหา=problem
      clauses: 3=O2
    story.2:
      say: L2 ก่อน=before | V2 ออกจาก=leave:ออกจาก | P2 บ้าน=home _ | S พี่=i:พี่@kin-term-as-pronoun(พี่) | V เก็บ=keep-store>put | O หนังสือเดินทาง=passport | Vb ไว้=RESULTATIVE>put | P ใน=in ที่=place:ที่ ปลอดภัย=safe _ | L3 แต่=but | P3@fragment-alone ที่ไหน=where+QUESTION | X3 ล่ะ=PARTICLE
      clauses: 3=main
    story.3:
      say: L2 หลังจาก=after | V2 ค้น=search-through | O2 สัมภาระ=luggage ของเขา=his | M2 จนทั่ว=all:จนทั่ว _ | S มีอา=mia | L ก็=LINKER | V ถอนหายใจ=sigh | L3 แล้ว=then:แล้ว>and | V3 นั่งลง=sit-down
      clauses: 3=main
    story.4:
      say: S ลีโอ=leo | V กำลัง=PROGRESSIVE โทร=call เรียก=call:เรียก | O แท็กซี่=taxi | X อยู่=PROGRESSIVE _ | M2 จู่ๆ=suddenly _ | S2 เธอ=she | L2 ก็=LINKER | V2 หัวเราะคิกคัก=giggle
      clauses: 2=main
    story.5:
      say: L แล้ว=then:แล้ว | P มือ=hand อีก=other:อีก ข้าง=CLASSIFIER | S พี่=you:พี่@kin-term-as-pronoun(พี่) | V ถือ=hold | O อะไร=what+QUESTION | X อยู่=PROGRESSIVE | Xb ล่ะ=PARTICLE
  questions:
    - หนังสือเดินทางอยู่ที่ไหน | ในมือลีโอ | ในกระเป๋าของลีโอ | ที่บ้านลีโอ
    - ลีโอกำลังทำอะไรตอนที่มีอาหัวเราะ | โทรเรียกแท็กซี่ | ซื้อตั๋ว | เปิดกระเป๋าเดินทาง

goals:
  title: เป้าหมาย
  patterns:
    own-purpose:
      name: บอกว่าทำเพื่ออะไร
      shape:
        - S V เพื่อ V O
        - S V เพื่อ จะ+V O
      notes: purpose-with(เพื่อ) shared-subject
    purpose-for-others:
      name: ทำเพื่อให้คนอื่นทำอะไรได้
      shape:
        - S V เพื่อให้ S V
        - S V S จะได้ V
      notes: purpose-for-other-with(เพื่อให้) purpose-for-other-with(จะได้) linker-after-subject
  sentences:
    own-purpose.1:
      say: S ทอม=tom | V [ กำลัง=PROGRESSIVE ] เก็บ=save-money:เก็บ | O เงิน=money | L2 เพื่อ=so-that@purpose-with(เพื่อ) | V2 เปิด=open | O2 ร้านอาหาร=restaurant
      also:
        - L2 V2 O2 _ S V O
        - S V O V2 O2 ~L2
      not: เพื่อ เปิด ร้านอาหาร > เปิด ร้านอาหาร เพื่อ @linker-first / แก่ เปิด ร้านอาหาร / สู่ เปิด ร้านอาหาร @purpose-with(เพื่อ)
    own-purpose.2:
      say: S [ ฉัน=i ] | V เล่น=play>do | O โยคะ=yoga | L2 เพื่อ=so-that@purpose-with(เพื่อ) | V2 ลด=reduce | O2 ความเครียด=stress
      also:
        - L2 V2 O2 _ S V O
        - S V O V2 O2 ~L2
      not: เพื่อ ลด ความเครียด > ลด ความเครียด เพื่อ / ลด เพื่อ ความเครียด @linker-first / แก่ ลด ความเครียด @purpose-with(เพื่อ)
    own-purpose.3:
      say: S นีน่า=nina | V เรียน=study | M หนัก=hard-adv | L2 เพื่อ=so-that@purpose-with(เพื่อ) | V2 [ จะ=FUTURE ] ได้=get | O2 ทุนการศึกษา=scholarship
      also:
        - L2 V2 O2 _ S V M
        - S V M L2 O2 ~V2
        - นีน่าจะเรียนหนักเพื่อได้ทุนการศึกษา
        - นีน่าเรียนหนักจะได้ทุนการศึกษา
    own-purpose.4:
      say: S เรา=we | V ปีน=climb | O เนินเขา=hill | L2 เพื่อ=so-that@purpose-with(เพื่อ) | V2 [ ไป=go ] ดู=watch | O2 พระอาทิตย์ขึ้น=sunrise
      also:
        - L2 V2 O2 _ S V O
        - S V O V2 O2 ~L2
        - เราไปปีนเนินเขาเพื่อดูพระอาทิตย์ขึ้น
        - เราไปปีนเนินเขาดูพระอาทิตย์ขึ้น
        - เราปีนเนินเขาไปเพื่อดูพระอาทิตย์ขึ้น
        - เพื่อดูพระอาทิตย์ขึ้น _ เราไปปีนเนินเขา
    own-purpose.5:
      say: V กด=press+IMPERATIVE | O ปุ่ม=button สีเขียว=green | L2 เพื่อ=so-that@purpose-with(เพื่อ) | V2 ยืนยัน=confirm | O2 การชำระเงิน=payment | X [ ค่ะ=POLITE ]
      also:
        - L2 V2 O2 _ V O X / V O X _ L2 V2 O2
        - V O V2 O2 X ~L2
      not: เพื่อ ยืนยัน การชำระเงิน > การชำระเงิน ยืนยัน เพื่อ @linker-first / แก่ ยืนยัน การชำระเงิน / สู่ ยืนยัน การชำระเงิน @purpose-with(เพื่อ)
    purpose-for-others.1:
      say: V พูด=speak+IMPERATIVE | M ช้าๆ=slowly _ | X [ นะครับ=POLITE ] _ | S2 ผม=i:ผม | L2@linker-after-subject จะได้=so-that:จะได้@purpose-for-other-with(จะได้) | V2 แปล=translate [ ได้=can ] | O2 ทุกอย่าง=everything
      also:
        - V M _ S2 L2 V2 O2 X
        - พูดช้าๆ _ นะครับ _ ผมจะได้แปลทุกอย่างได้
        - พูดช้าๆ _ ผมจะได้แปลทุกอย่างได้นะครับ
        - V M X _ L2 V2 O2 ~S2
        - พูดช้าๆนะครับ _ ผมจะได้แปลทุกอย่างได้
    purpose-for-others.2:
      say: S โอมาร์=omar | V ปิด=close | O ผ้าม่าน=curtain | L2 เพื่อ=so-that ให้=let:ให้>so-that@purpose-for-other-with(เพื่อให้) | S2 ซาร่า=sara | V2 นอนหลับ=sleep:นอนหลับ [ ได้=can ]
      also:
        - โอมาร์ปิดผ้าม่านเพื่อให้ซาร่าได้นอนหลับ
        - L2 S2 V2 _ S V O
        - โอมาร์ปิดผ้าม่านให้ซาร่านอนหลับได้
        - โอมาร์ปิดผ้าม่านให้ซาร่าได้นอนหลับ
        - เพื่อให้ซาร่าได้นอนหลับ _ โอมาร์ปิดผ้าม่าน
      not: เพื่อ ให้ ซาร่า นอนหลับ > เพื่อ ซาร่า ให้ นอนหลับ @word-before-word(ให้,ซาร่า) / เพื่อ ให้ นอนหลับ ซาร่า @subject-before-verb / ซาร่า นอนหลับ เพื่อ ให้ @linker-first
    purpose-for-others.3:
      say: S ผม=i:ผม | V [ จะ=FUTURE ] จับ=hold:จับ | O บันได=ladder | X [ ไว้=DURATIVE ] _ | S2 [ คุณ=you ] | L2@linker-after-subject จะได้=so-that:จะได้@purpose-for-other-with(จะได้) | V2 ไม่=not ตก=fall | Xb [ ครับ=POLITE ]
      also:
        - S V O X Xb _ S2 L2 V2
        - S V O X _ L2 V2 Xb ~S2
      not: คุณ จะได้ ไม่ ตก > จะได้ คุณ ไม่ ตก @linker-after-subject / คุณ ไม่ จะได้ ตก @word-before-word(จะได้,ไม่) / คุณ จะได้ อย่า ตก @word-for-this-sense(ไม่,อย่า)
    purpose-for-others.4:
      say: S เรา=we | V กระซิบ=whisper [ กัน=each-other ] | L2 เพื่อ=so-that ไม่=not ให้=let:ให้@purpose-for-other-with(เพื่อไม่ให้) | S2 เด็กๆ=child+PLURAL | V2 ได้ยิน=hear
      also:
        - L2 S2 V2 _ S V
        - เรากระซิบกันเพื่อให้เด็กๆไม่ได้ยิน
        - เรากระซิบกันไม่ให้เด็กๆได้ยิน
    purpose-for-others.5:
      say: S เธอ=she | V วาด=draw | O แผนภาพ=diagram | L2 เพื่อให้=so-that:เพื่อให้@purpose-for-other-with(เพื่อให้) | S2 ทุกคน=everyone | V2 เข้าใจ=understand
      also: L2 S2 V2 _ S V O
      not: เพื่อให้ ทุกคน เข้าใจ > ทุกคน เข้าใจ เพื่อให้ @linker-first / แก่ ทุกคน เข้าใจ @purpose-for-other-with(เพื่อให้) / เพื่อให้ ว่า ทุกคน เข้าใจ @word-not-needed(ว่า)
    story.1:
      say: S ทอม=tom | V ขาย=sell | O รถตู้=van | L2 เพื่อ=so-that | V2 ซื้อ=buy | O2 อุปกรณ์=equipment สำหรับ=for ร้านอาหาร=restaurant ใหม่=new ของเขา=his
    story.2:
      say: T คืน=night>evening แรก=first _ | S ไฟ=electricity:ไฟ | V ดับ=stop:ดับ>exist+none | P ทั้ง=whole ย่าน=neighborhood:ย่าน
    story.3:
      say: S คุณซิลวา=mr-silva | V เอา=take>bring | O เทียน=candle | Vb มา=DIRECTIONAL>bring _ | S2 ทอม=tom | L2@linker-after-subject จะได้=so-that:จะได้ | V2 ทำอาหาร=cook ได้=can
    story.4:
      say: T ไม่นาน=soon:ไม่นาน _ | S หน้าต่าง=window บาน=CLASSIFIER เดียว=only-adj ที่=RELATIVE สว่าง=bright บน=on ถนน=street | L ก็=LINKER | V ดึงดูด=attract | O ฝูงชน=crowd ที่=RELATIVE อยากรู้อยากเห็น=curious
    story.5:
      say: T คืน=night>evening ถัดมา=next:ถัดมา _ | S ทอม=tom | V ปิด=turn-off | O ไฟ=light-lamp | M เสียเอง=self:เสียเอง
  questions:
    - ทอมขายอะไร | รถตู้ | เตา | อพาร์ตเมนต์
    - อะไรดึงดูดคนมาที่ร้านอาหาร | แสงจากหน้าต่าง | กลิ่นอาหาร | ราคาที่ไม่แพง

passing-it-on:
  title: บอกต่อ
  patterns:
    reporting-statements:
      name: เล่าว่าใครพูดอะไร
      shape:
        - S บอก ว่า S V
        - S บอก R ว่า S V
      notes: that-clause-with(ว่า) content-after-verb time-from-context
    question-inside:
      name: ซ้อนคำถามไว้ในประโยค
      shape:
        - S V ว่า S V ที่ไหน
        - S V ว่า S V หรือเปล่า
      notes: indirect-question-with(ว่า) question-word-in-place
  sentences:
    reporting-statements.1:
      say: S ซาร่า=sara | V บอก=say | L2 ว่า=that-clause@that-clause-with(ว่า) | S2 [ เธอ=she ] | C2 หมดแรง=exhausted
      clauses: 2=O
      not: บอก ว่า > บอก ซึ่ง / บอก นั้น @that-clause-with(ว่า) / ว่า บอก @word-before-word(บอก,ว่า)
    reporting-statements.2:
      say: S เจ้าของบ้าน=landlord | V บอก=tell | R [ ฉัน=i ] | L2 ว่า=that-clause@that-clause-with(ว่า) | S2 ค่าเช่า=rent-noun | V2 รวม=include | O2 ค่าไฟ=cost-noun+electricity | X2 [ แล้ว=already ]
      clauses: 2=O
      not: บอก ฉัน ว่า > บอก ว่า ฉัน @word-before-word(ฉัน,ว่า) / บอก ฉัน ที่ @word-for-this-sense(ว่า,ที่) / พูด ฉัน ว่า @word-for-this-sense(บอก,พูด)
    reporting-statements.3:
      say: S นีน่า=nina | V บอก=say | L2 ว่า=that-clause@that-clause-with(ว่า) | S2 [ เธอ=she ] | V2 แพ้=allergic | O2 ถั่วลิสง=peanut
      clauses: 2=O
    reporting-statements.4:
      say: X@particle-first(ไหน) ไหน=EMPHASIS | S เธอ=you:เธอ | V บอก=tell | R [ ฉัน=i ] | L2 ว่า=that-clause@that-clause-with(ว่า) | S2 ซอส=sauce | C2 ไม่=not เผ็ด=spicy
      clauses: 2=O
      also:
        - S V R L2 S2 C2 ~X
        - X V R L2 S2 C2 ~S
    reporting-statements.5:
      say: S สายการบิน=airline | V ประกาศ=announce | L2 ว่า=that-clause@that-clause-with(ว่า) | S2 เที่ยวบิน=flight | C2 [ จะ=FUTURE ] ล่าช้า=late:ล่าช้า
      clauses: 2=O
      not: ว่า เที่ยวบิน จะ ล่าช้า > ว่า เที่ยวบิน ล่าช้า จะ @marker-before-verb(จะ) / เที่ยวบิน จะ ล่าช้า ว่า @linker-first / ว่า เที่ยวบิน จะ เป็น ล่าช้า @adjective-is-verb
    question-inside.1:
      say: S [ คุณ=you ] | V ทราบ=know:ทราบ | X ไหม=QUESTION | Xb [ ครับ=POLITE ] | L2 [ ว่า=that-clause@indirect-question-with(ว่า) ] | S2 ร้านขายยา=pharmacy [ ที่=RELATIVE ] ใกล้=near-adj ที่สุด=most | V2 อยู่=be:อยู่ | P2 ที่ไหน=where+QUESTION
      clauses: 2=O
      also:
        - S V X L2 S2 V2 P2 Xb / S2 V2 P2 _ S V X Xb
        - S2 V2 P2 Xb _ S V X
        - S2 V2 P2 _ S V X Xb ~L2
    question-inside.2:
      say: S มีอา=mia | V ถาม=ask | L2 ว่า=that-clause@indirect-question-with(ว่า) | V2 จัดส่ง=deliver>delivery | M2 ฟรี=free-of-charge | X2 หรือเปล่า=QUESTION>whether
      clauses: 2=O
      not: ว่า จัดส่ง ฟรี หรือเปล่า > ถ้า จัดส่ง ฟรี หรือเปล่า @word-for-this-sense(ว่า,ถ้า) / หรือเปล่า จัดส่ง ฟรี / ว่า หรือเปล่า จัดส่ง ฟรี @question-particle-last(หรือเปล่า)
    question-inside.3:
      say: S [ ผม=i:ผม ] | V จำ=remember | Vb ไม่=not ได้=can | L2 ว่า=that-clause@indirect-question-with(ว่า) | S2 ประกัน=insurance | V2 ราคา=cost:ราคา | M2 เท่าไร=how-much+QUESTION
      clauses: 2=O
      also:
        - ผมจำไม่ได้ว่าราคาประกันเท่าไร
        - S2 V2 M2 _ S V Vb ~L2
        - ผมจำราคาประกันไม่ได้ว่าเท่าไร
        - ผมจำราคาประกันไม่ได้
        - S V Vb L2 S2 M2 ~V2
      not: ว่า ประกัน ราคา เท่าไร > เท่าไร ประกัน ราคา / ว่า เท่าไร ประกัน ราคา @question-word-in-place / ว่า ประกัน ราคา กี่ @word-for-this-sense(เท่าไร,กี่)
    question-inside.4:
      say: S อาจารย์=professor | V อธิบาย=explain | L2 ว่า=that-clause@indirect-question-with(ว่า) | M2 ทำไม=why+QUESTION | S2 การทดลอง=experiment | L2b [ ถึง=so:ถึง ] | V2 ล้มเหลว=fail
      clauses: 2=O
      also: S V L2 S2 M2 L2b V2
      not: ว่า ทำไม > ทำไม ว่า @word-before-word(ว่า,ทำไม) / ที่ ทำไม / ถ้า ทำไม @indirect-question-with(ว่า)
    question-inside.5:
      say: X [ ช่วย=help>please ] | V เช็ก=check:เช็ก | Vb ได้=can | Xb ไหม=QUESTION | Xc@courtesy-last [ ครับ=POLITE ] | L2 ว่า=that-clause@indirect-question-with(ว่า) | S2 พัสดุ=package [ ของผม=my:ของผม ] | V2 มาถึง=arrive | X2 หรือยัง=or+yet+QUESTION>whether
      clauses: 2=O
      also:
        - X V Vb Xb L2 S2 V2 X2 Xc / X V L2 S2 V2 X2 Vb Xb Xc / X V S2 Vb Xb Xc L2 V2 X2
        - X V S2 L2 V2 X2 Vb Xb Xc
        - X V L2 S2 V2 X2 Xc ~Vb ~Xb
    story.1:
      say: S ลีโอ=leo | V บอก=tell | R ทอม=tom | L2 ว่า=that-clause | T2 คืนนี้=tonight | S2 นักวิจารณ์=critic อาหาร=food ชื่อดัง=famous:ชื่อดัง | V2 จะ=FUTURE มา=come
      clauses: 2=O
    story.2:
      say: S ทอม=tom | V ไม่=not รู้=know | L2 ว่า=that-clause | S2 นักวิจารณ์=critic | V2 คือ=be:คือ | C2 ใคร=who+QUESTION _ | S3 แขก=guest ทุก=every คน=CLASSIFIER | L3 จึง=so | V3 ได้=get | O3 ของหวาน=dessert ฟรี=free-of-charge
      clauses: 2=O 3=main
    story.3:
      say: T ตอน=at:ตอน เที่ยงคืน=midnight _ | S ลีโอ=leo | V โทร=call มา=DIRECTIONAL | Vb@verbs-in-time-order ถาม=ask | L2 ว่า=that-clause | S2 คืนนี้=tonight>evening | V2 ผ่านไป=pass:ผ่านไป>go | M2 ด้วยดี=well:ด้วยดี | X2 หรือเปล่า=QUESTION>whether
      clauses: 2=O
    story.4:
      say: S ทุกคน=everyone | C ปลื้ม=delighted มาก=very _ | L2 ว่าแต่=but:ว่าแต่ | S2 แขก=guest คน=CLASSIFIER ไหน=which+QUESTION | V2 เป็น=be | C2 นักวิจารณ์=critic | X2 ล่ะ=PARTICLE
      clauses: 2=main
    story.5:
      say: X โทษที=sorry:โทษที _ | S ฉัน=i | V จำ=remember>confuse-mix-up | O วัน=day>date | Vb@result-after-verb ผิด=mistaken:ผิด>confuse-mix-up _ | S2 นักวิจารณ์=critic | V2 จะ=FUTURE มา=come | T2 พรุ่งนี้=tomorrow | X2 ต่างหาก=EMPHASIS
      clauses: 2=main
  questions:
    - ทอมให้อะไรแก่แขกทุกคน | ของหวาน | กาแฟ | ส่วนลด
    - ลีโอขอโทษเพราะอะไร | เขาจำวันผิด | เขาลืมจ่ายเงิน | เขาทำให้ทอมตื่น

at-work:
  title: ที่ทำงาน
  patterns:
    asking-someone-to:
      name: ขอหรือสั่งให้ใครทำอะไร
      shape:
        - S ขอ ให้ S V
        - S สั่ง ไม่ให้ S V
      notes: ask-someone-with(ให้) content-after-verb
    how-long-since:
      name: บอกว่านานเท่าไรและตั้งแต่เมื่อไร
      shape:
        - S V มา T แล้ว
        - S V มา ตั้งแต่+T
      notes: since-with(มา) duration-after-verb since-with(ตั้งแต่)
  sentences:
    asking-someone-to.1:
      say: S คุณโนวัก=ms-novak | V ขอ=ask-request | L2 ให้=let:ให้@ask-someone-with(ให้) | S2 มีอา=mia | V2 เตรียม=prepare | O2 การนำเสนอ=presentation
      clauses: 2=O
      also: S V S2 L2 V2 O2
      not: ขอ ให้ มีอา > ถาม ให้ มีอา @word-for-this-sense(ขอ,ถาม) / ให้ ขอ มีอา @word-before-word(ขอ,ให้) / ขอ มีอา สู่ @ask-someone-with(ให้)
    asking-someone-to.2:
      say: S เจ้านาย=boss | V สั่ง=tell-instruct | L2 ให้=let:ให้@ask-someone-with(ให้) | S2 [ ฉัน=i ] | V2 อัปเดต=update | O2 เว็บไซต์=website
      clauses: 2=O
      also:
        - S (V S2) L2 V2 O2
        - S L2 S2 V2 O2 ~V
    asking-someone-to.3:
      say: S [ คุณ=you ] | V อยาก=want | L2 ให้=let:ให้@ask-someone-with(ให้) | S2 ฉัน=i | V2 เข้าร่วม=attend | O2 การประชุม=meeting | X ไหม=QUESTION | Xb [ คะ=POLITE ]
      clauses: 2=O
      not: อยาก ให้ ฉัน > อยาก ฉัน @word-needed(ให้) / อยาก ว่า ฉัน @word-for-this-sense(ให้,ว่า) / อยาก ฉัน ให้ @word-before-word(ให้,ฉัน)
    asking-someone-to.4:
      say: S โอมาร์=omar | V สั่ง=tell-instruct | L2 ไม่=not ให้=let:ให้@ask-someone-with(ให้) | S2 นักเรียน=student:นักเรียน | V2 พูดแทรก=interrupt
      clauses: 2=O
      also:
        - S V S2 L2 V2
        - โอมาร์สั่งให้นักเรียนไม่พูดแทรก
      not: ไม่ ให้ นักเรียน พูดแทรก > ให้ ไม่ นักเรียน พูดแทรก / ให้ นักเรียน พูดแทรก ไม่ @word-before-word(ไม่,ให้) / ไม่ นักเรียน พูดแทรก @word-needed(ให้)
    asking-someone-to.5:
      say: X [ ช่วย=help>please ] | V ขอ=ask-request+IMPERATIVE | L2 ให้=let:ให้@ask-someone-with(ให้) | S2 พวกเขา=they | V2 จัดส่ง=deliver | O2 สินค้า=goods | T2 วันจันทร์=monday | Xb [ นะคะ=POLITE ]
      clauses: 2=O
      also: X V S2 L2 V2 O2 T2 Xb / T2 X V (L2 S2) V2 O2 Xb
    how-long-since.1:
      say: S ซาร่า=sara | V ทำงาน=work | P [ ที่=at ] คลินิก=clinic นี้=this | T [ มา=come>for-duration@since-with(มา) ] หก=six ปี=year | X [ แล้ว=already ]
      not: มา หก ปี แล้ว > สำหรับ หก ปี แล้ว @word-for-this-sense(มา,สำหรับ) / มา ปี หก แล้ว @word-before-word(หก,ปี) / เพื่อ หก ปี แล้ว @since-with(มา)
      also: ซาร่าทำงานที่คลินิกนี้มาแล้วหกปี
    how-long-since.2:
      say: S [ คุณ=you ] | V เป็น=be | C นักข่าว=journalist | T [ มา=PERFECT@since-with(มา) ] นานแค่ไหน=how-long+QUESTION | X [ แล้ว=already ] | Xb [ ครับ=POLITE ]
      also: คุณเป็นนักข่าวมาแล้วนานแค่ไหนครับ
    how-long-since.3:
      say: S เรา=we | V รอ=wait | O การตัดสินใจ=decision ของคุณ=your | T [ มา=PERFECT ] ตั้งแต่=since@since-with(ตั้งแต่) วันอังคาร=tuesday | X [ แล้ว=already ] | Xb [ ค่ะ=POLITE ]
      also:
        - เรารอการตัดสินใจของคุณมาแล้วตั้งแต่วันอังคารค่ะ
        - ตั้งแต่วันอังคาร _ เรารอการตัดสินใจของคุณค่ะ
      not: ตั้งแต่ วันอังคาร > วันอังคาร ตั้งแต่ @word-before-noun(ตั้งแต่) / ตั้งแต่ บน วันอังคาร @word-not-needed(บน) / เนื่องจาก วันอังคาร @word-for-this-sense(ตั้งแต่,เนื่องจาก)
    how-long-since.4:
      say: S เขา=he | V ตกงาน=unemployed | X [ มา=PERFECT ] | L2 ตั้งแต่=since@since-with(ตั้งแต่) | S2 โรงงาน=factory | V2 ปิด=close
      also:
        - L2 S2 V2 _ S V
        - L2 S2 V2 X _ S V
    how-long-since.5:
      say: S [ ฉัน=i ] | V วิเคราะห์=analyze | O ผล=result พวกนี้=this:พวกนี้ | T [ มา=come>for-duration@since-with(มา) ] สาม=three ชั่วโมง=hour | X [ แล้ว=already ]
      also:
        - O S V T X
        - ฉันวิเคราะห์ผลพวกนี้มาแล้วสามชั่วโมง
      not: มา สาม ชั่วโมง > มา สาม โมง @word-for-this-sense(ชั่วโมง,โมง) / สำหรับ สาม ชั่วโมง @word-for-this-sense(มา,สำหรับ) / มา ชั่วโมง สาม @word-before-word(สาม,ชั่วโมง)
    story.1:
      say: S คุณโนวัก=ms-novak | V ขอ=ask-request | L2 ให้=let:ให้ | S2 มีอา=mia | V2 ออกแบบ=design-verb | O2 โลโก้=logo | R2 ให้=give>for ร้านขนมปัง=bakery
      clauses: 2=O
    story.2:
      say: S ฉัน=i | V วาด=draw | T มา=PERFECT ตั้งแต่=since วันจันทร์=monday | X แล้ว=already _ | L2 แต่=but>and | C2 ใช้ไม่ได้=useless:ใช้ไม่ได้ | M2 สัก=even:สัก>every ไอเดีย=idea:ไอเดีย | X2 เลย=EMPHASIS | X2b ค่ะ=POLITE
      clauses: 2=main
    story.3:
      say: S คุณโนวัก=ms-novak | V ปฏิเสธ=reject | O ภาพวาด=drawing ไป=DIRECTIONAL สิบ=ten ภาพ=CLASSIFIER _ | L2 แต่=but กลับ=CONTRAST | V2 จ้อง=stare | O2 วงกลม=circle สีน้ำตาล=brown เรียบๆ=plain:เรียบๆ _ วง=CLASSIFIER หนึ่ง=one
      clauses: 2=main
    story.4:
      say: S ฉัน=i | V อยาก=want | L2 ให้=let:ให้ | S2 คุณ=you | V2 ส่ง=send | O2 คุกกี้=cookie สุดวิเศษ=magnificent:สุดวิเศษ ชิ้น=CLASSIFIER นี้=this | R2 ไป=DIRECTIONAL ให้=give>to คนทำขนมปัง=baker | X ค่ะ=POLITE
      clauses: 2=O
    story.5:
      say: S มีอา=mia | V พยักหน้า=nod _ | L2 และ=and | M2@manner-before-verb แอบ=secretly | V2 ขอบคุณ=thank | O2 ถ้วย=cup กาแฟ=coffee | L3 ที่=RELATIVE | V3 ทิ้ง=leave-behind:ทิ้ง | O3 รอย=mark นั้น=that | V3b ไว้=RESULTATIVE>leave-behind
      clauses: 2=main 3=in-O2
  questions:
    - ใครต้องการโลโก้ | คนทำขนมปัง | หมอ | ช่างทำผม
    - วงกลมสีน้ำตาลเกิดจากอะไร | ถ้วยกาแฟ | ปากกาที่เสีย | คุกกี้ช็อกโกแลต

then-and-now:
  title: เมื่อก่อนกับเดี๋ยวนี้
  patterns:
    past-habits:
      name: เล่าสิ่งที่เคยทำเป็นประจำ
      shape:
        - เมื่อก่อน S V O
        - S เคย+V O
      notes: past-habit-with(เมื่อก่อน) past-habit-with(เคย) marker-before-verb(เคย)
    start-stop-become:
      name: เริ่ม เลิก และเปลี่ยนไป
      shape:
        - S เริ่ม V
        - S เลิก V
        - S C ขึ้น
      notes: start-stop-with(เริ่ม) start-stop-with(เลิก) become-with(ขึ้น)
  sentences:
    past-habits.1:
      say: T เมื่อก่อน=formerly | S ฉัน=i | V เคย=HABITUAL+PAST@past-habit-with(เคย) เป่า=play-music:เป่า | O ขลุ่ย=flute | Tb ทุก=every วัน=day
      also:
        - S T V O Tb / S V O Tb T
        - S V O Tb ~T
        - เมื่อก่อนฉันเป่าขลุ่ยทุกวัน
        - ฉันเป่าขลุ่ยทุกวันเมื่อก่อน
      not: เคย เป่า > เป่า เคย @marker-before-verb(เคย) / ใช้ เป่า @word-for-this-sense(เคย,ใช้) / เคย ถึง เป่า @word-not-needed(ถึง)
    past-habits.2:
      say: S คุณซิลวา=mr-silva | V เคย=HABITUAL+PAST@past-habit-with(เคย) ออกแบบ=design-verb | O เครื่องยนต์=engine [ สำหรับ=for ] เรือ=ship
      not: เคย ออกแบบ > ออกแบบ เคย @marker-before-verb(เคย) / ชิน ออกแบบ @word-for-this-sense(เคย,ชิน) / เคย การ ออกแบบ @plain-verb-with(เคย)
    past-habits.3:
      say: T เมื่อก่อน=formerly | S เรา=we | V เคย=HABITUAL+PAST@past-habit-with(เคย) ว่ายน้ำ=swim [ กัน=together:กัน ] | P ใกล้=near น้ำตก=waterfall
      also:
        - S T V P / S V P T
        - S V P ~T
        - เมื่อก่อนเราว่ายน้ำกันใกล้น้ำตก
        - เมื่อก่อนเราเคยว่ายน้ำใกล้น้ำตกกัน
        - เราเคยว่ายน้ำใกล้น้ำตกกัน
        - เมื่อก่อนเราว่ายน้ำใกล้น้ำตกกัน
    past-habits.4:
      say: T เมื่อก่อน=formerly | S [ คุณ=you ] | V เคย=HABITUAL+PAST@past-habit-with(เคย) สะสม=collect | O โปสการ์ด=postcard | X ไหม=QUESTION | Xb [ คะ=POLITE ]
      also:
        - S V O X Xb _ T / S V O T X Xb
        - S V O X Xb ~T
        - เมื่อก่อนคุณสะสมโปสการ์ดไหมคะ
      not: เคย สะสม > สะสม เคย @marker-before-verb(เคย) / เคย การ สะสม @plain-verb-with(เคย) / เคย เป็น สะสม @word-not-needed(เป็น)
    past-habits.5:
      say: T เมื่อก่อน=formerly@past-habit-with(เมื่อก่อน) | S พ่อแม่=parent ผม=i:ผม>my | V ไม่=not ล็อก=lock | O ประตู=door
      also: S T V O / S V O T
    start-stop-become.1:
      say: S มีอา=mia | V เริ่ม=start@start-stop-with(เริ่ม) | Vb ไป=go | P ยิม=gym | X [ แล้ว=CHANGE_OF_STATE ]
      not: เริ่ม ไป ยิม > ยิม ไป เริ่ม @word-before-word(เริ่ม,ไป) / มี เริ่ม ไป ยิม @word-not-needed(มี) / เริ่ม แก่ ไป ยิม @word-not-needed(แก่)
    start-stop-become.2:
      say: S ลูกสาว=daughter [ พวกพี่=you-plural:พวกพี่>your@kin-term-as-pronoun(พี่) ] | V หยุด=stop-doing:หยุด@start-stop-with(หยุด) | Vb ไอ=cough | T [ ตอน=at:ตอน ] กลางคืน=night:กลางคืน | X หรือยัง=or+yet+QUESTION
      also:
        - (T S) V Vb X
        - S V Vb X T
    start-stop-become.3:
      say: S นีน่า=nina | V อยาก=want | Vb เป็น=be>become@be-for-identity(เป็น) | C นักวิจัย=researcher | T หลัง=after:หลัง เรียนจบ=graduation:เรียนจบ
      also:
        - T S V Vb C
        - S T V Vb C
    start-stop-become.4:
      say: S [ ผม=i:ผม ] | V เลิก=stop-doing@start-stop-with(เลิก) | Vb โกนหนวด=shave:โกนหนวด | L2 เพราะ=because | V2 อยาก=want ไว้=keep:ไว้ | O2 เครา=beard
      not: เลิก โกนหนวด > โกนหนวด เลิก @word-before-word(เลิก,โกนหนวด) / จอด โกนหนวด @word-for-this-sense(เลิก,จอด) / เลิก ของ โกนหนวด @word-not-needed(ของ)
    start-stop-become.5:
      say: S ภูมิอากาศ=climate | P ใน=in ภูมิภาค=region นี้=this | C แห้งแล้ง=dry:แห้งแล้ง ขึ้น=up>become@become-with(ขึ้น) | M [ เรื่อยๆ=constantly:เรื่อยๆ>become ]
      also:
        - P S C M
        - S C M P
        - ภูมิอากาศภูมิภาคนี้แห้งแล้งขึ้นเรื่อยๆ
        - ภูมิภาคนี้ภูมิอากาศแห้งแล้งขึ้นเรื่อยๆ
      not: แห้งแล้ง ขึ้น > ขึ้น แห้งแล้ง @word-before-word(แห้งแล้ง,ขึ้น) / เป็น แห้งแล้ง ขึ้น @adjective-is-verb / แห้งแล้ง บน @become-with(ขึ้น)
    story.1:
      say: T เมื่อก่อน=formerly | S คุณซิลวา=mr-silva | V เคย=HABITUAL+PAST เต้นรำ=dance | M กับ=with ภรรยา=wife | P ข้าง=next-to น้ำพุ=fountain
    story.2:
      say: L2 หลังจาก=after | S2 เธอ=she | V2 เสียชีวิต=die:เสียชีวิต _ | S เขา=he | L ก็=LINKER | V เลิก=stop-doing | Vb ไป=go | P ที่นั่น=there | L3 และ=and | V3 เริ่ม=start>become | C3 เหงา=lonely
      clauses: 3=main
    story.3:
      say: T วันอาทิตย์=sunday วัน=CLASSIFIER หนึ่ง=one _ | S โอมาร์=omar | V พา=take-somewhere:พา | O เขา=he | Vb ไป=DIRECTIONAL>take-somewhere | P ที่นั่น=there _ | L2 แล้ว=then:แล้ว>and | V2 เริ่ม=start | V2b เล่น=play-music | O2 เพลง=song โปรด=favorite ของเธอ=her
      clauses: 2=main
    story.4:
      say: S ลูกสาว=daughter ตัวน้อย=small:ตัวน้อย ของ=of โอมาร์=omar | V คว้า=grab | O มือ=hand คุณซิลวา=mr-silva _ | L2 แล้ว=then:แล้ว>and | S2 ทั้งคู่=both>they | L2b ก็=LINKER | V2 เต้นรำ=dance กัน=together:กัน
      clauses: 2=main
    story.5:
      say: S ภรรยา=wife ผม=i:ผม>my | X@adverb-before-verb ก็=also:ก็ | V เคย=HABITUAL+PAST เหยียบ=step-verb | O เท้า=foot ผม=i:ผม>my | Xb เหมือนกัน=also:เหมือนกัน | Xc ครับ=POLITE
  questions:
    - เมื่อก่อนคุณซิลวากับภรรยาเต้นรำกันที่ไหน | ข้างน้ำพุ | บนสะพาน | ในสวนที่บ้าน
    - ตอนนี้ใครเต้นรำกับคุณซิลวา | ลูกสาวของโอมาร์ | ภรรยาของโอมาร์ | แม่ของโอมาร์

the-news:
  title: ข่าว
  patterns:
    what-was-done:
      name: บอกว่าสิ่งใดถูกกระทำ
      shape:
        - S ถูก V
        - S ถูก E V
        - S ได้รับการ V
        - มีการ V O
      notes: passive-with(ถูก) doer-before-verb passive-with(ได้รับการ)
    people-in-general:
      name: บอกสิ่งที่คนทั่วไปทำ
      shape:
        - คน V O กัน
        - คนเรา V O
        - เขา V กัน
      notes: people-in-general-with(คนเรา) people-in-general-with(เขา) plural-with(กัน)
  sentences:
    what-was-done.1:
      say: S สะพาน=bridge เก่า=old | E ถูก=PASSIVE>by@passive-with(ถูก) พายุ=storm | V พัด=blow>damage-verb | Vb@result-after-verb [ จน=until:จน ] เสียหาย=damage-verb:เสียหาย
      also:
        - พายุพัดสะพานเก่าจนเสียหาย
        - S E Vb ~V
      not: ถูก พายุ พัด > ถูก พัด พายุ @doer-before-verb / เป็น พายุ พัด @passive-with(ถูก) / พายุ ถูก พัด @word-before-word(ถูก,พายุ)
    what-was-done.2:
      say: T เมื่อวาน=yesterday | S ผู้ชาย=man สอง=two คน=CLASSIFIER | V ถูก=PASSIVE@passive-with(ถูก) จับกุม=arrest | P ที่=at ชายแดน=border
      also:
        - S V (P T) / T P S V
        - P T S V
      not: ถูก จับกุม > จับกุม ถูก @word-before-word(ถูก,จับกุม) / เป็น จับกุม / อยู่ จับกุม @passive-with(ถูก)
    what-was-done.3:
      say: S ห้องสมุด=library | V [ จะ=FUTURE ] [ ได้รับการ=PASSIVE@passive-with(ได้รับการ) ] สร้างใหม่=rebuild | T [ ใน=in ] ปี=year หน้า=next:หน้า
      also:
        - T S V
        - S T V
      not: จะ ได้รับการ สร้างใหม่ > จะ เป็น สร้างใหม่ @passive-with(ได้รับการ) / ได้รับการ จะ สร้างใหม่ @word-before-word(จะ,ได้รับการ) / จะ สร้างใหม่ ได้รับการ @word-before-word(ได้รับการ,สร้างใหม่)
    what-was-done.4:
      say: V มี=exist การ=NOMINALIZER@action-as-noun-with(การ) ค้นพบ=discover | O แมงมุม=spider หายาก=rare | P ใน=in ถ้ำ=cave
      also:
        - P V O
        - ค้นพบแมงมุมหายากในถ้ำ
        - ในถ้ำค้นพบแมงมุมหายาก
    what-was-done.5:
      say: S เรา=we | V ไม่=not ได้รับการ=PASSIVE@passive-with(ได้รับการ) เตือน=warn | M เรื่อง=about:เรื่อง ความเสี่ยง=risk | X [ ค่ะ=POLITE ]
      also: M S V X
    people-in-general.1:
      say: P ที่=at>in อินเดีย=india _ | S ผู้คน=people@people-in-general-with(ผู้คน) | V ทำอาหาร=cook | M ด้วย=with:ด้วย เครื่องเทศ=spice หลาย=many ชนิด=kind>different
      also:
        - S P V M / S V M P
        - ผู้คนอินเดียทำอาหารด้วยเครื่องเทศหลายชนิด
    people-in-general.2:
      say: S คนเรา=one-general>people@people-in-general-with(คนเรา) | V ทิ้งขว้าง=waste:ทิ้งขว้าง | O อาหาร=food [ ปริมาณ=amount ] มหาศาล=huge:มหาศาล
      not: คนเรา ทิ้งขว้าง > ทิ้งขว้าง คนเรา @subject-before-verb / คนๆ ทิ้งขว้าง @people-in-general-with(คนเรา) / คนเรา คือ ทิ้งขว้าง @word-not-needed(คือ)
    people-in-general.3:
      say: S [ คนเรา=one-general@people-in-general-with(คนเรา) ] | V ไม่=not ควร=should เชื่อ=believe | O พาดหัวข่าว=headline ทุก=every ชิ้น=CLASSIFIER
      also: คนเราไม่ควรเชื่อทุกพาดหัวข่าว
      not: คนเรา ไม่ ควร > หนึ่ง ไม่ ควร @word-for-this-sense(คนเรา,หนึ่ง) / ไม่ ควร คนเรา @subject-before-verb / ไม่ คนเรา ควร @subject-first
    people-in-general.4:
      say: T ปกติ=normally:ปกติ | P@place-before-verb ที่นี่=here | S [ เขา=they:เขา>people@people-in-general-with(เขา) ] | V ฉลอง=celebrate | O งานแต่งงาน=wedding | M [ กัน=PLURAL@plural-with(กัน) ] อย่างไร=how+QUESTION
      also:
        - P (T S) V O M / T S V O P M
        - T S V O M P / (T O-P) S V M
    people-in-general.5:
      say: P ใน=in หมู่บ้าน=village ริมชายฝั่ง=coastal _ | S ผู้คน=people@people-in-general-with(ผู้คน) | T@frequency-before-verb มัก=generally:มัก | V กิน=eat | O ปลา=fish | M มากกว่า=more:มากกว่า
      also: S P T V O M
      not: ผู้คน มัก กิน > มัก ผู้คน กิน @time-after-subject / มัก กิน ผู้คน @subject-before-verb / หนึ่ง มัก กิน @people-in-general-with(ผู้คน)
    story.1:
      say: S คน=people:คน | T ไม่ค่อย=rarely | V อ่าน=read | O บทความ=article เศรษฐกิจ=economy หนักๆ=heavy>serious _ ของ=of ลีโอ=leo
    story.2:
      say: T วันหนึ่ง=one-day | S เขา=he | V ปีน=climb | O ต้นไม้=tree | L2 เพื่อ=so-that | V2 ช่วย=help>rescue | O2 นกแก้ว=parrot _ | L3 แล้ว=then:แล้ว>and | V3 ลง=descend | V3b ไม่=not ได้=can
      clauses: 3=main
    story.3:
      say: S นกแก้ว=parrot | V บิน=fly กลับ=return | P บ้าน=home _ | L2 แต่=but | S2 ลีโอ=leo | V2 ได้รับการ=PASSIVE ช่วยเหลือ=rescue:ช่วยเหลือ | E2@doer-after-verb จาก=from>by นักดับเพลิง=firefighter
      clauses: 2=main
    story.4:
      say: T เช้า=morning วัน=day ถัดมา=next:ถัดมา _ | S รูป=photo ของเขา=his | V ถูก=PASSIVE ตีพิมพ์=print:ตีพิมพ์ | P ใน=in หนังสือพิมพ์=newspaper ทุก=every ฉบับ=CLASSIFIER
    story.5:
      say: T ผ่านมา=pass:ผ่านมา>after สิบ=ten ปี=year _ | Tb ในที่สุด=finally | S พี่=i:พี่@kin-term-as-pronoun(พี่) | L ก็=LINKER | V เป็น=be | C คนดัง=celebrity | X แล้ว=CHANGE_OF_STATE
  questions:
    - บทความของลีโอเกี่ยวกับอะไร | เศรษฐกิจ | สัตว์ป่า | คนดัง
    - เกิดอะไรขึ้นกับนกแก้ว | มันบินกลับบ้าน | นักดับเพลิงจับมันได้ | มันยังอยู่บนต้นไม้

guessing:
  title: คาดเดา
  patterns:
    what-may-be:
      name: บอกสิ่งที่อาจเป็นจริง
      shape:
        - S อาจจะ+V
        - S อาจจะ ไม่+V
      notes: possibility-with(อาจ) helper-before-verb word-before-word(อาจ,จะ)
    must-or-seems:
      name: บอกสิ่งที่ต้องจริงแน่หรือดูเหมือนจริง
      shape:
        - S คงจะ+V
        - S ต้อง+V แน่ๆ
        - S ดู C
      notes: deduction-with(คง) deduction-with(ต้อง…แน่ๆ) seeming-with(ดู)
  sentences:
    what-may-be.1:
      say: S กุญแจ=key | V อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] อยู่=be:อยู่ | P ใน=in เป้=backpack ของคุณ=your
      not: อาจ จะ อยู่ > จะ อาจ อยู่ @word-before-word(อาจ,จะ) / อยู่ อาจ จะ @helper-before-verb / อาจ จะ คือ @word-for-this-sense(อยู่,คือ)
    what-may-be.2:
      say: S [ คุณ=you ] | V อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] ติดเชื้อ=infection:ติดเชื้อ | M เล็กน้อย=slightly>mild | X [ ค่ะ=POLITE ]
      not: คุณ อาจ จะ ติดเชื้อ > อาจ คุณ จะ ติดเชื้อ @subject-before-verb / คุณ จะ อาจ ติดเชื้อ @word-before-word(อาจ,จะ) / คุณ ติดเชื้อ อาจ @helper-before-verb
    what-may-be.3:
      say: T คืนนี้=tonight | V อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] มี=exist | O พายุหิมะ=snowstorm
      also: V O T
      not: อาจ จะ มี > มี อาจ จะ @helper-before-verb / จะ อาจ มี @word-before-word(อาจ,จะ) / อาจ จะ อยู่ @word-for-this-sense(มี,อยู่)
    what-may-be.4:
      say: V อย่า=not:อย่า+IMPERATIVE กิน=eat | O เห็ด=mushroom พวกนั้น=that:พวกนั้น | X [ นะ=SOFTENER ] _ | L2 [ เพราะ=because ] | S2 [ มัน=they:มัน ] | V2 อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] มีพิษ=poisonous
      also:
        - O V X _ L2 S2 V2 / V O _ L2 S2 V2 X / O S2 V2 _ V X
        - V O X _ S2 V2 ~L2
    what-may-be.5:
      say: S เรา=we | V อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] [ ไป=go ] | Vb@result-after-verb ไม่=not@result-reachable(ไม่) ถึง=reach | P ท่าเรือ=harbor | T ก่อน=before พระอาทิตย์ตก=sunset
      also:
        - T S V Vb P
        - เราอาจจะไม่ไปถึงท่าเรือก่อนพระอาทิตย์ตก
        - เราอาจจะไปท่าเรือไม่ถึงก่อนพระอาทิตย์ตก
        - ก่อนพระอาทิตย์ตกเราอาจจะไปท่าเรือไม่ถึง
    must-or-seems.1:
      say: S [ คุณ=you ] | V คง=must-deduction:คง@deduction-with(คง) [ จะ=AUXILIARY ] | C ภูมิใจ=proud | M ในตัว=in:ในตัว>of ลูกสาว=daughter | Mb มาก=very | X [ นะครับ=POLITE ]
      also: S V C Mb M X
      not: คง จะ ภูมิใจ > จะ คง ภูมิใจ @word-before-word(คง,จะ) / คง จะ เป็น ภูมิใจ @adjective-is-verb / ภูมิใจ คง จะ @helper-before-verb
    must-or-seems.2:
      say: S คุณโนวัก=ms-novak | V ดู=seem:ดู@seeming-with(ดู) | C พอใจ=satisfied | M [ กับ=with ] ความก้าวหน้า=progress ของฉัน=my
      also: V S C M
      not: ดู พอใจ > พอใจ ดู @complement-after-verb / มอง พอใจ @word-for-this-sense(ดู,มอง) / ดู เป็น พอใจ @adjective-is-verb
    must-or-seems.3:
      say: P ใน=in การคำนวณ=calculation นี้=this | V ต้อง=must-deduction:ต้อง@deduction-with(ต้อง…แน่ๆ) มี=exist | O ข้อผิดพลาด=mistake | X [ แน่ๆ=certain:แน่ๆ+EMPHASIS ]
      also:
        - V O (P X)
        - การคำนวณนี้ต้องมีข้อผิดพลาดแน่ๆ
    must-or-seems.4:
      say: S ราคา=price [ ของ=of ] โรงแรม=hotel นี้=this | V ดู=seem:ดู@seeming-with(ดู) | C สมเหตุสมผล=reasonable
      also:
        - โรงแรมนี้ราคาดูสมเหตุสมผล
        - โรงแรมนี้ดูราคาสมเหตุสมผล
      not: ดู สมเหตุสมผล > สมเหตุสมผล ดู @complement-after-verb / มอง สมเหตุสมผล @word-for-this-sense(ดู,มอง) / ดู คือ สมเหตุสมผล @adjective-is-verb
    must-or-seems.5:
      say: S สร้อยข้อมือ=bracelet [ เส้น=CLASSIFIER ] นี้=this | C ถูก=cheap มาก=very _ | L2 [ เพราะฉะนั้น=so:เพราะฉะนั้น ] | V2 ต้อง=must-deduction:ต้อง@deduction-with(ต้อง…แน่ๆ) เป็น=be | C2 ของปลอม=fake:ของปลอม | X2 [ แน่ๆ=certain:แน่ๆ+EMPHASIS ]
      clauses: 2=main
    story.1:
      say: S ซาร่า=sara | V กลับ=return>come ถึง=reach | P บ้าน=home | L2 แล้ว=then:แล้ว>and | V2 เจอ=find | O2 วัตถุ=object ประหลาด=strange:ประหลาด สีดำ=black | P2 บน=on โต๊ะ=table
      clauses: 2=main
    story.2:
      say: S เธอ=she | V คิด=think | L2 ว่า=that-clause | S2 มัน=it | V2 อาจ=may เป็น=be | C2 หิน=rock สำหรับ=for บทเรียน=lesson เรื่อง=about:เรื่อง ภูเขาไฟ=volcano ของ=of โอมาร์=omar
      clauses: 2=O
    story.3:
      say: S ก้อน=CLASSIFIER นี้=this | V ต้อง=must-deduction:ต้อง มีอายุ=old:มีอายุ | M เป็น=be ล้าน=million ปี=year | X แน่ๆ=certain:แน่ๆ+EMPHASIS
    story.4:
      say: S โอมาร์=omar | V ดู=seem:ดู | C เขินๆ=embarrassed:เขินๆ _ | L2 แล้ว=then:แล้ว>and | V2 ปัก=put:ปัก | O2 เทียน=candle | V2b ลงไป=DIRECTIONAL>on+it | M2 เงียบๆ=silently>quietly
      clauses: 2=main
    story.5:
      say: S ซาร่า=sara | V จูบ=kiss | O เขา=he _ | L2 แล้ว=then:แล้ว>and | V2 กิน=eat | O2 เค้ก=cake วันเกิด=birthday ของเธอ=her หนึ่ง=one ชิ้น=piece | M2 อย่างกล้าหาญ=bravely
      clauses: 2=main
  questions:
    - ซาร่าคิดว่าวัตถุนั้นคืออะไร | หิน | หมวก | ของเล่น
    - ที่จริงแล้ววัตถุนั้นคืออะไร | เค้ก | โคมไฟ | ขนมปัง

obstacles:
  title: อุปสรรค
  patterns:
    too-or-enough:
      name: บอกว่ามากเกินไปหรือพอแล้ว
      shape:
        - S C เกินไป
        - S C พอ ที่จะ V
      notes: too-much-with(เกินไป) enough-with(พอ) detail-after-description
    against-expectation:
      name: บอกว่าถึงอย่างนั้นก็ยังจริง
      shape:
        - แม้ว่า S จะ+V แต่ S ก็ V
        - S V ทั้งที่ S V
      notes: although-with(แม้ว่า) although-with(ทั้งที่) linker-after-subject
  sentences:
    too-or-enough.1:
      say: S ถนน=street [ สาย=CLASSIFIER ] นี้=this | C แคบ=narrow เกินไป=too@too-much-with(เกินไป) | M สำหรับ=for รถเมล์=bus
      also: M S C
      not: แคบ เกินไป > เกินไป แคบ @detail-after-description / ด้วย แคบ @word-for-this-sense(เกินไป,ด้วย) / เป็น แคบ เกินไป @adjective-is-verb
    too-or-enough.2:
      say: S มีด=knife | C ไม่=not คม=sharp พอ=enough@enough-with(พอ) | L2 [ ที่จะ=LINKER ] | V2 หั่น=cut:หั่น | O2 สับปะรด=pineapple
      also: มีดคมไม่พอที่จะหั่นสับปะรด
      not: ไม่ คม พอ > ไม่ พอ คม @detail-after-description / คม พอ ไม่ @negation-before-denied / ไม่ เป็น คม พอ @adjective-is-verb
    too-or-enough.3:
      say: S [ ฉัน=i ] | V ไม่=not มี=have | O ความอดทน=patience พอ=enough@enough-with(พอ) | L2 [ ที่จะ=LINKER ] | V2 เล่น=play | O2 หมากรุก=chess
      also: ฉันมีความอดทนไม่พอที่จะเล่นหมากรุก
    too-or-enough.4:
      say: P ใน=in มหาสมุทร=ocean | V มี=exist | O พลาสติก=plastic | M มาก=much เกินไป=too@too-much-with(เกินไป)
      also:
        - V O (P M) / O P V M
        - O P M ~V
        - มหาสมุทรมีพลาสติกมากเกินไป
      not: พลาสติก มาก เกินไป > เกินไป มาก พลาสติก / มาก เกินไป พลาสติก @word-after-noun(มากเกินไป) / เกินไป พลาสติก มาก @word-before-word(มาก,เกินไป)
    too-or-enough.5:
      say: S ลูกชาย=son [ ของคุณ=your ] | C โต=old:โต พอ=enough@enough-with(พอ) | L2 [ ที่จะ=LINKER ] | V2 เดินทาง=travel | M2 คนเดียว=alone | X หรือยัง=or+yet+QUESTION | Xb [ ครับ=POLITE ]
      also: S C X (Xb L2-V2-M2)
    against-expectation.1:
      say: L2 แม้ว่า=although@although-with(แม้ว่า) | S2 ทาง=path:ทาง | C2 [ จะ=AUXILIARY ] ชัน=steep _ | L แต่=but | S เรา=we | Lb [ ก็=LINKER ] | V ไปถึง=reach:ไปถึง | P ยอด=top
      also:
        - L2 S2 C2 _ S Lb V P / S Lb V P _ L2 S2 C2 ~L
        - ทางชัน _ แต่เราก็ไปถึงยอด
        - L2 S2 C2 _ L Lb V P ~S
      not: แต่ เรา ก็ ไปถึง > แต่ ก็ เรา ไปถึง @linker-after-subject / เรา แต่ ก็ ไปถึง @linker-first / แต่ เรา ไปถึง ก็ @linker-before-verb
    against-expectation.2:
      say: L2 แม้ว่า=although@although-with(แม้ว่า) | S2 [ เธอ=she ] | C2 [ จะ=AUXILIARY ] มีพรสวรรค์=talented _ | L แต่=but | S เธอ=she | Lb [ ก็=LINKER ] | V ไม่ค่อย=not+much มี=have | O ความมั่นใจ=confidence
      also:
        - L2 S C2 _ L Lb V O
        - L2 S2 C2 _ S Lb V O / L2 S C2 _ Lb V O / S Lb V O _ L2 S2 C2 ~L
        - เธอมีพรสวรรค์ _ แต่ก็ไม่ค่อยมีความมั่นใจ
        - S V O _ L2 C2 ~S2 ~L ~Lb
    against-expectation.3:
      say: S ฉัน=i | V รัก=love | O อาชีพ=profession [ ของฉัน=my ] _ | L2 แม้ว่า=although@although-with(แม้ว่า) | S2 [ มัน=it ] | C2 [ จะ=AUXILIARY ] เครียด=stressful | T2 บ่อย=often
      also:
        - L2 S2 C2 T2 _ S V O
        - L2 O C2 T2 _ S V S2
      not: แม้ว่า มัน จะ เครียด บ่อย > มัน จะ เครียด บ่อย แม้ว่า @linker-first / แม้แต่ มัน จะ เครียด บ่อย @word-for-this-sense(แม้ว่า,แม้แต่) / แม้ว่า มัน เป็น เครียด บ่อย @adjective-is-verb
    against-expectation.4:
      say: L2 แม้ว่า=although@although-with(แม้ว่า) | V2 [ จะ=AUXILIARY ] ทะเลาะ=argue [ กัน=each-other ] | T2 บ่อย=often _ | L แต่=but | S พวกเขา=they | Lb [ ก็=LINKER ] | V เคารพ=respect-verb | O กัน=each-other
      also:
        - L2 S V2 T2 _ L Lb V O
        - L2 V2 T2 _ S Lb V O / L2 S V2 T2 _ Lb V O / S Lb V O _ L2 V2 T2 ~L
        - พวกเขาทะเลาะกันบ่อย _ แต่ก็เคารพกัน
        - S L2 V2 T2 _ L Lb V O
      not: แต่ พวกเขา ก็ เคารพ > แต่ ก็ พวกเขา เคารพ @linker-after-subject / แต่ พวกเขา เคารพ ก็ @linker-before-verb / พวกเขา จึง เคารพ @word-for-this-sense(ก็,จึง)
    against-expectation.5:
      say: S เขา=he | V จำ=remember>recognize | O ผม=i:ผม | Vb ได้=can>recognize _ | L2 ทั้งที่=although:ทั้งที่@although-with(ทั้งที่) | S2 [ ผม=i:ผม ] | V2 ใส่=wear | O2 หมวกกันน็อก=helmet | X2 [ อยู่=PROGRESSIVE ]
      also: L2 S2 V2 O2 X2 _ S V O Vb
    story.1:
      say: S ร้านอาหาร=restaurant ของ=of ทอม=tom | C เล็ก=small เกินไป=too | M สำหรับ=for งานเลี้ยง=party วันเกิด=birthday ของ=of นีน่า=nina
    story.2:
      say: L2 แม้ว่า=although | V2 จะ=AUXILIARY มี=have | O2 อาหาร=food พอ=enough | M2 สำหรับ=for ทุกคน=everyone _ | L แต่=but | S เขา=he | V มี=have | O เก้าอี้=chair แค่=only:แค่ สิบสอง=twelve ตัว=CLASSIFIER
    story.3:
      say: L2 แม้ว่า=although | S2 คุณซิลวา=mr-silva | V2 จะ=AUXILIARY เกลียด=hate | O2 ดนตรี=music เสียงดัง=loud:เสียงดัง _ | L แต่=but | S เขา=he | Lb ก็=LINKER | V เสนอ=offer ให้=let:ให้ ใช้=use | O สวน=garden ของเขา=his | M อย่างใจกว้าง=generously
    story.4:
      say: T พอ=at:พอ เที่ยงคืน=midnight _ | S พวก=PLURAL นักศึกษา=student | L ก็=LINKER | C เหนื่อย=tired เกินกว่า=too:เกินกว่า | M จะ=AUXILIARY เต้น=dance:เต้น ไหว=can:ไหว _ | S2 ดนตรี=music | L2 จึง=so>and | V2 หยุด=stop ลง=DIRECTIONAL
      clauses: 2=main
    story.5:
      say: V ขอ=ask-for>please | O อีก=more:อีก แค่=only:แค่ เพลง=song เดียว=one:เดียว | X นะครับ=POLITE _ | L2 แล้วก็=and:แล้วก็ | M2 ดัง=loudly:ดัง ขึ้น=up อีกนิด=a-little:อีกนิด
      clauses: 2=main
  questions:
    - ทอมมีอะไรไม่พอ | เก้าอี้ | อาหาร | จาน
    - ตอนเที่ยงคืนใครอยากฟังเพลงต่อ | คุณซิลวา | นีน่า | พวกนักศึกษา
