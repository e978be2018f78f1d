first-sentences:
  title: ประโยคแรก
  patterns:
    who-does-what:
      name: ใครทำอะไร
      shape: S V O
      notes: subject-before-verb object-after-verb time-from-context
    who-someone-is:
      name: บอกว่าใครเป็นใคร
      shape: S เป็น C
      notes: be-for-identity(เป็น) complement-after-verb word-never-changes(เป็น)
  sentences:
    who-does-what.1:
      say: S มีอา=mia | V ดื่ม=drink | O ชา=tea@object-after-verb
      not: มีอา ดื่ม ชา > มีอา ชา ดื่ม @object-after-verb / ดื่ม มีอา ชา @subject-before-verb / ชา ดื่ม มีอา @subject-first
    who-does-what.2:
      say: S ผม=i:ผม@form-matches-speaker | V พูด=speak | O ภาษาอังกฤษ=english
      not: ผม พูด ภาษาอังกฤษ > ผม ภาษาอังกฤษ พูด @object-after-verb / พูด ผม ภาษาอังกฤษ @subject-before-verb / ดิฉัน พูด ภาษาอังกฤษ @form-matches-speaker
    who-does-what.3:
      say: S เรา=we | V ต้องการ=need@word-never-changes(ต้องการ) | O แท็กซี่=taxi
    who-does-what.4:
      say: S โอมาร์=omar | V ซื้อ=buy | O ขนมปัง=bread@object-after-verb
      not: โอมาร์ ซื้อ ขนมปัง > โอมาร์ ขนมปัง ซื้อ @object-after-verb / ซื้อ โอมาร์ ขนมปัง @subject-before-verb / ขนมปัง ซื้อ โอมาร์ @subject-first
    who-does-what.5:
      say: S เด็กๆ=child+PLURAL@plural-with(เด็กๆ) | V กิน=eat | O แอปเปิล=apple
      not: เด็กๆ กิน แอปเปิล > เด็กๆ แอปเปิล กิน @object-after-verb / กิน เด็กๆ แอปเปิล @subject-before-verb / แอปเปิล กิน เด็กๆ @subject-first
    who-someone-is.1:
      say: S ซาร่า=sara | V เป็น=be@be-for-identity(เป็น) | C หมอ=doctor
      not: เป็น หมอ > หมอ เป็น @complement-after-verb / อยู่ หมอ @word-for-this-sense(เป็น,อยู่) / เป็น หนึ่ง หมอ @word-not-needed(หนึ่ง)
    who-someone-is.2:
      say: S ฉัน=i@form-matches-speaker | V เป็น=be@be-for-identity(เป็น) | C นักศึกษา=student
      not: ฉัน เป็น > ผม เป็น @form-matches-speaker / ฉัน อยู่ @word-for-this-sense(เป็น,อยู่) / เป็น ฉัน @subject-before-verb
    who-someone-is.3:
      say: S เขา=he | V เป็น=be@be-for-identity(เป็น) | C ครู=teacher
      not: เป็น ครู > ครู เป็น @complement-after-verb / อยู่ ครู @word-for-this-sense(เป็น,อยู่) / เป็น หนึ่ง ครู @word-not-needed(หนึ่ง)
    who-someone-is.4:
      say: S เรา=we | V เป็น=be@word-never-changes(เป็น) | C เพื่อนบ้าน=neighbor [ กัน=each-other ]
    who-someone-is.5:
      say: S เธอ=you:เธอ+FAMILIAR@form-matches-listener | V เป็น=be@be-for-identity(เป็น) | C ศิลปิน=artist | X [ นี่นา=EMPHASIS ]
    story.1:
      say: S ทอม=tom กับ=with>and มีอา=mia | V เป็น=be | C เพื่อนบ้าน=neighbor กัน=each-other
    story.2:
      say: S ทอม=tom | V ทอด=fry>cook | O ปลา=fish
    story.3:
      say: S มีอา=mia | V เปิด=open | O หน้าต่าง=window
    story.4:
      say: S แมว=cat ตัว=CLASSIFIER หนึ่ง=one | V ขโมย=steal | O ปลา=fish | Vb ไป=DIRECTIONAL>steal
    story.5:
      say: S ทอม=tom กับ=with>and มีอา=mia | V หัวเราะ=laugh
    story.6:
      say: S พวกเขา=they | V กิน=eat | O ขนมปัง=bread
    story.7:
      say: T ตอนนี้=now | S พวกเขา=they | V เป็น=be | C เพื่อน=friend กัน=each-other | X แล้ว=CHANGE_OF_STATE@new-situation(แล้ว)
  questions:
    - ใครเปิดหน้าต่าง | มีอา | ทอม | แมว
    - ทอมกับมีอากินอะไร | ขนมปัง | ปลา | แอปเปิล

daily-life:
  title: ชีวิตประจำวัน
  patterns:
    saying-when:
      name: บอกเวลา
      shape:
        - S V O T
        - T S V O
      notes: time-after-verb time-first time-marker(ตอน)
      forms:
        - เช้า → ตอนเช้า
        - กลางคืน → ตอนกลางคืน
    saying-where:
      name: บอกสถานที่
      shape:
        - S V ที่+P
        - S อยู่ P
      notes: place-after-verb place-marker(ที่) word-for-this-sense(อยู่,เป็น)
  sentences:
    saying-when.1:
      say: S นีน่า=nina | V วิ่ง=run | T ตอน=in:ตอน@time-marker(ตอน) เช้า=morning
      also: T S V
      not: วิ่ง ตอน เช้า > วิ่ง เช้า ตอน @word-before-noun(ตอน) / วิ่ง ที่ เช้า / วิ่ง บน เช้า @time-marker(ตอน)
    saying-when.2:
      say: T วันนี้=today@time-first | S ฉัน=i | V ทำงาน=work
      also: S V T
      not: วันนี้ ฉัน ทำงาน > วันนี้ ทำงาน ฉัน / ทำงาน ฉัน วันนี้ @subject-before-verb / บน วันนี้ ฉัน ทำงาน @word-not-needed(บน)
    saying-when.3:
      say: S ธนาคาร=bank | V เปิด=open | T [ ตอน=at:ตอน@time-marker(ตอน) ] เก้า=nine โมง=oclock
      also: T S V
      not: เก้า โมง > โมง เก้า @word-before-word(เก้า,โมง) / เก้า ชั่วโมง @word-for-this-sense(โมง,ชั่วโมง) / เก้า ของ โมง @word-not-needed(ของ)
    saying-when.4:
      say: S เรา=we | V เล่น=play | O ฟุตบอล=soccer | T [ ทุก=every@word-before-noun(ทุก) ] วันอาทิตย์=sunday
      also: T S V O
    saying-when.5:
      say: S เขา=he | V เขียนหนังสือ=write:เขียนหนังสือ | T [ ตอน=at:ตอน@time-marker(ตอน) ] กลางคืน=night:กลางคืน
      also: T S V
    saying-where.1:
      say: S ซาร่า=sara | V ทำงาน=work | P [ ที่=at@place-marker(ที่) ] โรงพยาบาล=hospital
      not: ทำงาน ที่ โรงพยาบาล > ที่ โรงพยาบาล ทำงาน @place-after-verb / ทำงาน โรงพยาบาล ที่ @word-before-noun(ที่) / ทำงาน ตอน โรงพยาบาล @word-for-this-sense(ที่,ตอน)
    saying-where.2:
      say: S ฉัน=i | V อาศัยอยู่=live | P ใกล้=near@word-before-noun(ใกล้) แม่น้ำ=river
    saying-where.3:
      say: S กุญแจ=key | V อยู่=be:อยู่@place-marker(อยู่) | P บน=on โต๊ะ=table
      not: อยู่ บน โต๊ะ > เป็น บน โต๊ะ @word-for-this-sense(อยู่,เป็น) / โต๊ะ บน อยู่ / บน โต๊ะ อยู่ @place-after-verb
    saying-where.4:
      say: S แมว=cat | V นอน=sleep | P ใต้=under@word-before-noun(ใต้) เตียง=bed
    saying-where.5:
      say: S เรา=we | V อยู่=be:อยู่@place-marker(อยู่) | P [ ที่=at ] บ้าน=home
      not: อยู่ ที่ บ้าน > เป็น ที่ บ้าน @word-for-this-sense(อยู่,เป็น) / ที่ บ้าน อยู่ @place-after-verb / อยู่ บ้าน ที่ @word-before-noun(ที่)
    story.1:
      say: S โอมาร์=omar | V ทำงาน=work | P ที่=at โรงเรียน=school
    story.2:
      say: T วันนี้=today | S เขา=he | V ตื่น=wake-up | M สาย=late-adv
    story.3:
      say: S เขา=he | V กิน=eat | O อาหารเช้า=breakfast | P บน=on รถเมล์=bus
    story.4:
      say: T ตอน=at:ตอน แปด=eight โมง=oclock | S เขา=he | V อยู่=be:อยู่ | P ใน=in ห้องเรียน=classroom
    story.5:
      say: L แต่=but | S เด็กๆ=child+PLURAL | V ไม่=not อยู่=be:อยู่ | P ที่นั่น=there
    story.6:
      say: S ซาร่า=sara | V โทร=call มา=DIRECTIONAL | T ตอน=at:ตอน เก้า=nine โมง=oclock
    story.7:
      say: X โอมาร์=omar _ | S วันนี้=today | V เป็น=be | C วันหยุด=holiday | Xb นะ=SOFTENER
  questions:
    - โอมาร์กินอาหารเช้าที่ไหน | บนรถเมล์ | ที่บ้าน | ที่โรงเรียน
    - ซาร่าโทรมาตอนไหน | ตอนเก้าโมง | ตอนแปดโมง | ตอนกลางคืน

yes-and-no:
  title: ใช่และไม่ใช่
  patterns:
    saying-no:
      name: ปฏิเสธ
      shape:
        - S ไม่+V O
        - S ไม่ใช่ C
      notes: negation-with(ไม่) negation-before-verb form-of-word(เป็น,ไม่ใช่)
      forms:
        - กิน → ไม่กิน
        - เป็น → ไม่ใช่
    yes-no-questions:
      name: ถามว่าใช่หรือไม่
      shape:
        - S V O ไหม
        - S V O หรือเปล่า
      notes: question-with(ไหม) question-particle-last(ไหม)
  sentences:
    saying-no.1:
      say: S [ ฉัน=i ] | V ไม่=not@negation-with(ไม่) กิน=eat | O เนื้อสัตว์=meat
      also: O S V
      not: ไม่ กิน เนื้อสัตว์ > กิน ไม่ เนื้อสัตว์ / กิน เนื้อสัตว์ ไม่ @negation-before-verb / อย่า กิน เนื้อสัตว์ @word-for-this-sense(ไม่,อย่า)
    saying-no.2:
      say: S มีอา=mia | V ไม่=not@negation-before-verb ดื่ม=drink | O กาแฟ=coffee
      also: O S V
      not: ไม่ ดื่ม กาแฟ > ดื่ม ไม่ กาแฟ / ดื่ม กาแฟ ไม่ @negation-before-verb / ไม่ กาแฟ ดื่ม @object-after-verb
    saying-no.3:
      say: X ขอโทษ=sorry | Xb@polite-ending(ครับ) [ ครับ=POLITE@form-matches-speaker ] _ | S [ ผม=i:ผม ] | V ไม่=not@negation-before-verb เข้าใจ=understand
      also: X _ S V Xb / S V _ X Xb / S V Xb _ X
    saying-no.4:
      say: S เรา=we | V ไม่ใช่=not+be@negative-verb(ไม่ใช่) | C นักท่องเที่ยว=tourist | X [ ค่ะ=POLITE@form-matches-speaker ]
      not: ไม่ใช่ นักท่องเที่ยว ค่ะ > ไม่ นักท่องเที่ยว ค่ะ @word-for-this-sense(ไม่ใช่,ไม่) / นักท่องเที่ยว ไม่ใช่ ค่ะ @complement-after-verb / ไม่ใช่ นักท่องเที่ยว ครับ @form-matches-speaker
    saying-no.5:
      say: S โทรศัพท์=phone | V ไม่=not@negation-before-verb [ ได้=AUXILIARY ] อยู่=be:อยู่ | P ใน=in กระเป๋า=bag
    yes-no-questions.1:
      say: S [ คุณ=you@polite-you(คุณ) ] | V พูด=speak | O ภาษาอังกฤษ=english | Vb [ ได้=can>can+speak ] | X ไหม=QUESTION@question-with(ไหม) | Xb [ ครับ=POLITE ]
      not: ได้ ไหม ครับ > ได้ ครับ ไหม @word-before-word(ไหม,ครับ) / ไหม ได้ ครับ @question-particle-last(ไหม) / ได้ ไหม คะ @form-matches-speaker
    yes-no-questions.2:
      say: S [ เธอ=you:เธอ ] | V ต้องการ=need | O ความช่วยเหลือ=help-noun | X ไหม=QUESTION@question-with(ไหม)
      not: เธอ ต้องการ ความช่วยเหลือ ไหม > ไหม เธอ ต้องการ ความช่วยเหลือ / เธอ ไหม ต้องการ ความช่วยเหลือ / ต้องการ เธอ ความช่วยเหลือ ไหม @question-particle-last(ไหม)
    yes-no-questions.3:
      say: S รถไฟ=train | V จอด=stop:จอด | P ที่นี่=here | X ไหม=QUESTION@question-with(ไหม)
      also: P S V X
      not: รถไฟ จอด ที่นี่ ไหม > ไหม รถไฟ จอด ที่นี่ / รถไฟ ไหม จอด ที่นี่ @question-particle-last(ไหม) / รถไฟ จอด ที่นี่ ไม่ @word-for-this-sense(ไหม,ไม่)
    yes-no-questions.4:
      say: S ลีโอ=leo | V อยู่=be:อยู่ | P [ ที่=at ] โรงแรม=hotel | X หรือเปล่า=QUESTION@question-with(หรือเปล่า)
    yes-no-questions.5:
      say: S พวกเขา=they | V รู้=know | O ที่อยู่=address | X ไหม=QUESTION@question-with(ไหม)
    story.1:
      say: S แมว=cat | V ไม่=not กินอาหาร=eat+food _ | S2 คุณซิลวา=mr-silva | L2 จึง=so>and | V2 โทรหา=call:โทรหา | O2 ซาร่า=sara
      clauses: 2=main
    story.2:
      say: S แมว=cat | V ต้อง=must>need กิน=eat | O ยา=medicine | X ไหม=QUESTION | Xb ครับ=POLITE
    story.3:
      say: X ขอโทษ=sorry ค่ะ=POLITE _ | S ฉัน=i | V ไม่=not ทราบ=know:ทราบ | Xb ค่ะ=POLITE
    story.4:
      say: T ตอน=in:ตอน เย็น=evening | S ซาร่า=sara | V เห็น=see | O ทอม=tom กับ=with>and แมว=cat | P ใน=in สวน=garden
    story.5:
      say: X ทอม=tom _ | S เธอ=you:เธอ | V ให้อาหาร=feed | O แมว=cat | Xb หรือเปล่า=QUESTION
    story.6:
      say: X ให้=give>yes สิ=EMPHASIS _ | S มีอา=mia | Xb@adverb-before-verb ก็=also:ก็ | V ให้อาหาร=feed | O แมว=cat | Xc เหมือนกัน=also:เหมือนกัน
    story.7:
      say: X คุณซิลวา=mr-silva คะ=POLITE _ | S แมว=cat | V ไม่=not ต้อง=must>need ไปหา=visit:ไปหา | O หมอ=doctor | Xb หรอก=SOFTENER | Xc ค่ะ=POLITE
  questions:
    - ซาร่าเห็นแมวที่ไหน | ในสวน | ใต้เตียง | ใกล้แม่น้ำ
    - ใครให้อาหารแมว | ทอมกับมีอา | ซาร่ากับโอมาร์ | ลีโอกับนีน่า

family:
  title: ครอบครัว
  patterns:
    having-something:
      name: บอกว่ามีอะไร
      shape:
        - S มี O
        - S ไม่มี O
      notes: have-with(มี) absence-with(ไม่มี)
    whose-it-is:
      name: บอกว่าเป็นของใคร
      shape: … ของ …
      notes: owner-after-thing possession-with(ของ)
      forms:
        - ฉัน → แม่ของฉัน, แม่ฉัน
        - คุณ → ร่มของคุณ, ร่มคุณ
  sentences:
    having-something.1:
      say: S ทอม=tom | V มี=have@have-with(มี) | O หมา=dog [ ตัว=CLASSIFIER@classifier-for-noun(ตัว,หมา) หนึ่ง=one ]
      also: ทอมมีหมาหนึ่งตัว
      not: มี หมา > หมา มี @object-after-verb / อยู่ หมา @have-with(มี) / เป็น มี หมา @word-not-needed(เป็น)
    having-something.2:
      say: S [ ฉัน=i ] | V มี=have@have-with(มี) | O พี่ชาย=older-brother [ คน=CLASSIFIER@classifier-for-noun(คน,พี่ชาย) หนึ่ง=one ]
      also: ฉันมีพี่ชายหนึ่งคน
    having-something.3:
      say: S [ คุณ=you ] | V มี=have@have-with(มี) | O ลูก=child:ลูก@word-for-this-sense(ลูก,เด็ก) | X ไหม=QUESTION | Xb [ คะ=POLITE@form-of-word(ค่ะ,คะ) ]
      not: มี ลูก ไหม > ไหม มี ลูก @question-particle-last(ไหม) / อยู่ ลูก ไหม @have-with(มี) / เป็น มี ลูก ไหม @word-not-needed(เป็น)
    having-something.4:
      say: S พวกเขา=they | V มี=have@word-never-changes(มี) | O ลูกสาว=daughter [ คน=CLASSIFIER หนึ่ง=one ]
      also: พวกเขามีลูกสาวหนึ่งคน
    having-something.5:
      say: S เรา=we | V ไม่=not@negation-before-verb มี=have | O รถ=car
      not: ไม่ มี รถ > มี ไม่ รถ / มี รถ ไม่ @negation-before-verb / อย่า มี รถ @word-for-this-sense(ไม่,อย่า)
    whose-it-is.1:
      say: S นี่=this:นี่ | V [ คือ=be:คือ@be-for-identity(คือ) ] | C ครอบครัว=family [ ของ=of@possession-with(ของ) ] ฉัน=i>my
      not: ครอบครัว ของ ฉัน > ฉัน ครอบครัว / ของ ฉัน ครอบครัว / ฉัน ของ ครอบครัว @owner-after-thing
    whose-it-is.2:
      say: S โอมาร์=omar | V เป็น=be | C สามี=husband [ ของ=of@possession-with(ของ) ] ซาร่า=sara
      not: สามี ของ ซาร่า > ซาร่า ของ สามี / ซาร่า สามี @owner-after-thing / สามี ซาร่า ของ @word-before-noun(ของ)
    whose-it-is.3:
      say: S นี่=this:นี่ | C ร่ม=umbrella ของ=of@possession-with(ของ) พี่=older-brother:พี่>your@kin-term-as-pronoun(พี่) | X หรือเปล่า=QUESTION
      also:
        - ร่มนี่ของพี่หรือเปล่า
        - นี่ร่มพี่หรือเปล่า
      notes: no-verb-be
    whose-it-is.4:
      say: S แม่=mother [ ของ=of@possession-with(ของ) ] เธอ=she>her | V เป็น=be | C พยาบาล=nurse
      not: แม่ ของ เธอ > เธอ ของ แม่ / ของ เธอ แม่ / เธอ แม่ @owner-after-thing
    whose-it-is.5:
      say: S พ่อแม่=parent [ ของ=of ] เรา=we>our@owner-after-thing | V มี=have | O ฟาร์ม=farm
    story.1:
      say: S มีอา=mia | V เจอ=find | O รูป=photo ใบ=CLASSIFIER หนึ่ง=one | P ใน=in หนังสือ=book ของ=of คุณซิลวา=mr-silva
    story.2:
      say: P ใน=in รูป=photo _ | S ชายหนุ่ม=man+young คน=CLASSIFIER หนึ่ง=one | V นั่ง=sit อยู่=be:อยู่ | Pb บน=on มอเตอร์ไซค์=motorcycle
    story.3:
      say: S นี่=this:นี่ | C ลูกชาย=son ของ=of คุณ=you>your | X หรือเปล่า=QUESTION | Xb คะ=POLITE
    story.4:
      say: X ไม่ใช่=no:ไม่ใช่ ครับ=POLITE _ | S นั่น=that:นั่น | V คือ=be:คือ | C ผม=i:ผม เอง=self:เอง
    story.5:
      say: S มอเตอร์ไซค์=motorcycle | V อยู่=be:อยู่ | P ใน=in โรงรถ=garage ของ=of ผม=i:ผม>my _ | L2 และ=and | S2 ผม=i:ผม | V2 มี=have | O2 กุญแจ=key | X2 ด้วย=also
      clauses: 2=main
    story.6:
      say: T วันนี้=today | S คุณ=you | V มี=have | O เวลา=time | X ไหม=QUESTION | Xb ครับ=POLITE
    story.7:
      say: T ตอน=in:ตอน บ่าย=afternoon _ | S เพื่อนบ้าน=neighbor | V เห็น=see | O มีอา=mia กับ=with>and คุณซิลวา=mr-silva | P อยู่=be:อยู่ บน=on มอเตอร์ไซค์=motorcycle
  questions:
    - มีอาเจอรูปที่ไหน | ในหนังสือ | ในกระเป๋า | ในโรงรถ
    - ผู้ชายในรูปคือใคร | คุณซิลวา | ลูกชายของคุณซิลวา | สามีของซาร่า

at-home:
  title: ที่บ้าน
  patterns:
    describing-things:
      name: บอกลักษณะ
      shape:
        - S C
        - S C มาก
      notes: adjective-is-verb complement-after-subject
    what-is-there:
      name: บอกว่าที่ไหนมีอะไร
      shape:
        - P มี O
        - มี O อยู่ P
      notes: existence-with(มี) existing-thing-after-verb absence-with(ไม่มี)
  sentences:
    describing-things.1:
      say: S ห้องครัว=kitchen | C เล็ก=small@adjective-is-verb
      not: ห้องครัว เล็ก > ห้องครัว เป็น เล็ก / ห้องครัว อยู่ เล็ก @adjective-is-verb / เล็ก ห้องครัว @complement-after-subject
    describing-things.2:
      say: S น้ำ=water | C เย็น=cold@adjective-is-verb
      not: น้ำ เย็น > น้ำ เป็น เย็น @adjective-is-verb / เย็น น้ำ @complement-after-subject / น้ำ หนาว @word-for-this-sense(เย็น,หนาว)
    describing-things.3:
      say: S บ้าน=house [ ของ=of ] คุณ=you>your | C สวย=beautiful@adjective-is-verb [ จัง=EMPHASIS ] | X [ ค่ะ=POLITE ]
    describing-things.4:
      say: S ผ้าเช็ดตัว=towel | C สะอาด=clean@adjective-is-verb | X ไหม=QUESTION
      not: สะอาด ไหม > เป็น สะอาด ไหม / อยู่ สะอาด ไหม @adjective-is-verb / ไหม สะอาด @question-particle-last(ไหม)
    describing-things.5:
      say: S [ ฉัน=i ] | C เหนื่อย=tired@adjective-is-verb มาก=very@detail-after-description
      not: เหนื่อย มาก > มาก เหนื่อย @detail-after-description / เป็น เหนื่อย มาก / มี เหนื่อย มาก @adjective-is-verb
    what-is-there.1:
      say: P ใน=in สวน=garden | V มี=exist@existence-with(มี) | O ต้นไม้=tree [ ต้น=CLASSIFIER หนึ่ง=one ]
      also:
        - V O P
        - ในสวนมีต้นไม้หนึ่งต้น
        - มีต้นไม้หนึ่งต้นในสวน
        - มีต้นไม้ในสวนต้นหนึ่ง
        - มีต้นไม้ในสวนหนึ่งต้น
        - มีต้นไม้ต้นหนึ่งอยู่ในสวน
        - มีต้นไม้หนึ่งต้นอยู่ในสวน
        - มีต้นไม้อยู่ในสวนต้นหนึ่ง
        - มีต้นไม้อยู่ในสวนหนึ่งต้น
        - มีต้นไม้อยู่ต้นหนึ่งในสวน
        - ในสวนมีต้นไม้อยู่ต้นหนึ่ง
        - ในสวนมีต้นไม้อยู่หนึ่งต้น
        - ในสวนมีต้นไม้ต้นหนึ่งอยู่
      not: ใน สวน มี > ใน สวน อยู่ @word-for-this-sense(มี,อยู่) / สวน ใน มี @word-before-noun(ใน) / ใน สวน เป็น มี @word-not-needed(เป็น)
    what-is-there.2:
      say: V มี=exist@existence-with(มี) | O ถ้วย=cup | Vb [ อยู่=be:อยู่>exist ] | P บน=on ชั้นวาง=shelf
      also: P V O Vb
    what-is-there.3:
      say: P ใน=in ห้องน้ำ=bathroom | V มี=exist@existence-with(มี) | O ฝักบัว=shower | X ไหม=QUESTION
      also:
        - V O P X
        - ห้องน้ำมีฝักบัวไหม
        - มีฝักบัวอยู่ในห้องน้ำไหม
        - ในห้องน้ำมีฝักบัวอยู่ไหม
      not: มี ฝักบัว ไหม > อยู่ ฝักบัว ไหม @word-for-this-sense(มี,อยู่) / ไหม มี ฝักบัว @question-particle-last(ไหม) / ฝักบัว ไหม @word-needed(มี)
    what-is-there.4:
      say: P ใน=in ตู้เย็น=fridge | V ไม่=not>none มี=exist@absence-with(ไม่มี) | O นม=milk
      also:
        - V O P / O P V
        - ไม่มีนมอยู่ในตู้เย็น
        - ในตู้เย็นไม่มีนมอยู่
        - ตู้เย็นไม่มีนม
      not: ไม่ มี นม > มี ไม่ นม @negation-before-verb / ไม่ อยู่ นม @word-for-this-sense(มี,อยู่) / ไม่ นม @word-needed(มี)
    what-is-there.5:
      say: V มี=exist@existence-with(มี) | O หนู=mouse | Vb [ อยู่=be:อยู่>exist ] | P ใน=in ห้อง=room [ ของ=of ] ผม=i:ผม>my
      also:
        - P V O Vb
        - ห้องของผมมีหนูอยู่
    story.1:
      say: S อพาร์ตเมนต์=apartment ของ=of มีอา=mia | C น่าอยู่=nice:น่าอยู่ _ | L2 แต่=but | V2 ไม่=not>none มี=exist | O2 เก้าอี้=chair
      clauses: 2=main
    story.2:
      say: S วันนี้=today | V เป็น=be | C วันเกิด=birthday ของ=of เธอ=she>her _ | L2 และ=and | S2 เธอ=she | V2 อยู่=be:อยู่ | M2 คนเดียว=alone
      clauses: 2=main
    story.3:
      say: T ตอน=in:ตอน เย็น=evening | S เธอ=she | V ได้ยิน=hear | O เสียง=noise บางอย่าง=something
    story.4:
      say: V มี=exist | O คน=person>people | P อยู่=be:อยู่ หน้า=in-front ประตู=door
    story.5:
      say: S พวกเขา=they | V คือ=be:คือ | C เพื่อนบ้าน=neighbor ของ=of เธอ=she>her
    story.6:
      say: S ทอม=tom | V เอา=take>bring | O เค้ก=cake | Vb มา=DIRECTIONAL>bring _ | L2 และ=and | S2 ทุกคน=everyone | V2 เอา=take>bring | O2 เก้าอี้=chair | V2b มา=DIRECTIONAL>bring | M2 คนละ=person+every>everyone ตัว=CLASSIFIER
      clauses: 2=main
    story.7:
      say: T ตอนนี้=now | S คน=person | C เต็ม=full | P อพาร์ตเมนต์=apartment _ | L2 และ=and | S2 มีอา=mia | L2b ก็=LINKER | C2 มีความสุข=happy
      clauses: 2=main
  questions:
    - ใครอยู่หน้าประตู | เพื่อนบ้านของมีอา | พ่อแม่ของมีอา | พี่ชายของมีอา
    - ทุกคนเอาอะไรมา | เก้าอี้ | ถ้วย | หนังสือ

food:
  title: อาหาร
  patterns:
    liking-things:
      name: บอกว่าชอบอะไร
      shape:
        - S ชอบ O
        - S ชอบ O มาก
      notes: like-with(ชอบ) verb-takes-direct-object(ชอบ)
    wanting-and-ordering:
      name: บอกความต้องการและสั่งอาหาร
      shape:
        - S อยากได้ O
        - S อยาก V O
        - ขอ O หน่อย
      notes: want-with(อยากได้) request-with(ขอ) polite-ending(ครับ) polite-ending(ค่ะ)
  sentences:
    liking-things.1:
      say: S ฉัน=i | V ชอบ=like@like-with(ชอบ) | O ช็อกโกแลต=chocolate
      not: ฉัน ชอบ ช็อกโกแลต > ช็อกโกแลต ชอบ ฉัน @like-with(ชอบ) / ฉัน ช็อกโกแลต ชอบ @object-after-verb / ฉัน เป็น ชอบ ช็อกโกแลต @word-not-needed(เป็น)
    liking-things.2:
      say: S [ เธอ=you:เธอ ] | V ชอบ=like@like-with(ชอบ) | O ชีส=cheese | X ไหม=QUESTION
    liking-things.3:
      say: S ลูกสาว=daughter [ ของ=of ] ผม=i:ผม>my | V ไม่=not ชอบ=like@like-with(ชอบ) | O ผัก=vegetable
      not: ไม่ ชอบ ผัก > ชอบ ไม่ ผัก / ชอบ ผัก ไม่ @negation-before-verb / ไม่ ชอบ กับ ผัก @verb-takes-direct-object(ชอบ)
    liking-things.4:
      say: S เรา=we | V ชอบ=like@like-with(ชอบ) | O ร้านอาหาร=restaurant นี้=this@word-after-noun(นี้)
      also: O S V
    liking-things.5:
      say: S เด็กๆ=child+PLURAL | V ชอบ=like>love@like-with(ชอบ) | O ไอศกรีม=ice-cream | M [ มาก=very>love ]
      not: ชอบ ไอศกรีม มาก > มาก ชอบ ไอศกรีม / ชอบ มาก ไอศกรีม @manner-after-object / ไอศกรีม มาก ชอบ @object-after-verb
    wanting-and-ordering.1:
      say: S [ ผม=i:ผม ] | V อยาก=want@want-with(อยากได้) ได้=get | O แซนด์วิช=sandwich
      not: อยาก ได้ แซนด์วิช > อยาก แซนด์วิช @word-needed(ได้) / ได้ อยาก แซนด์วิช @word-before-word(อยาก,ได้) / แซนด์วิช อยาก ได้ @object-after-verb
    wanting-and-ordering.2:
      say: S [ คุณ=you ] | V รับ=receive:รับ>want@want-with(รับ) | O น้ำตาล=sugar | X ไหม=QUESTION | Xb [ คะ=POLITE ]
    wanting-and-ordering.3:
      say: S เธอ=she | V ไม่=not อยาก=want@want-with(อยาก) กิน=eat | O ข้าว=rice
      not: ไม่ อยาก กิน ข้าว > ไม่ กิน อยาก ข้าว @word-before-word(อยาก,กิน) / อยาก กิน ไม่ ข้าว @negation-before-verb / ไม่ อยาก ข้าว กิน @object-after-verb
    wanting-and-ordering.4:
      say: V ขอ=ask-for>i+want@request-with(ขอ) | O สลัด=salad | X [ หน่อย=please:หน่อย ] | Xb [ ค่ะ=POLITE ]
      notes: left-unsaid
      not: ขอ สลัด หน่อย ค่ะ > หน่อย ขอ สลัด ค่ะ @particle-last(หน่อย) / ขอ สลัด หน่อย ครับ @form-matches-speaker / กรุณา สลัด หน่อย ค่ะ @word-for-this-sense(ขอ,กรุณา)
    wanting-and-ordering.5:
      say: S [ เรา=we ] | V ขอ=ask-for>want@request-with(ขอ) | O น้ำผลไม้=juice | X [ หน่อย=please:หน่อย ] | Xb [ ครับ=POLITE ]
    story.1:
      say: S ซาร่า=sara | C หิว=hungry | L2 และ=and | V2 อยาก=want กิน=eat | O2 ซุป=soup
      clauses: 2=main
    story.2:
      say: S โอมาร์=omar | V ทำอาหาร=cook _ | L2 แต่=but | S2 ซุป=soup ของ=of เขา=he>his | C2 เค็ม=salty มาก=very
      clauses: 2=main
    story.3:
      say: S คุณ=you | V ชอบ=like | O ซุป=soup ของ=of ผม=i:ผม>my | X ไหม=QUESTION
    story.4:
      say: S ฉัน=i | V ชอบ=like | O ชาม=bowl | X นะ=SOFTENER
    story.5:
      say: S โอมาร์=omar | V ชิม=taste-verb | O ซุป=soup _ | L2 แล้ว=then:แล้ว>and | V2 โทร=call ไป=DIRECTIONAL | O2 ร้านอาหาร=restaurant
      clauses: 2=main
    story.6:
      say: V ขอ=ask-for>we+want | O พิซซ่า=pizza ถาด=CLASSIFIER หนึ่ง=one | X ครับ=POLITE>please
    story.7:
      say: S พนักงานเสิร์ฟ=waiter | V รู้=know | O ที่อยู่=address ของ=of พวกเขา=they>their | X อยู่แล้ว=already:อยู่แล้ว
  questions:
    - ซาร่าชอบอะไร | ชาม | ซุป | ขนมปัง
    - โอมาร์สั่งอะไร | พิซซ่า | สลัด | ข้าว

shopping:
  title: ซื้อของ
  patterns:
    what-kind:
      name: บอกว่าแบบไหน
      shape: S V O+ใหม่
      notes: adjective-after-noun
      forms:
        - รองเท้า → รองเท้าใหม่
        - เสื้อ → เสื้อสีขาว
        - กล่อง → กล่องใบใหญ่
    counting-and-amounts:
      name: นับจำนวนและบอกปริมาณ
      shape:
        - S V O สาม ลูก
        - S V O นิดหน่อย
      notes: classifier-needed(ลูก) word-before-word(สาม,ลูก) word-after-noun(นิดหน่อย)
      forms:
        - ไข่ → ไข่หกฟอง
        - แมว → แมวสองตัว
        - ครู → ครูหลายคน
  sentences:
    what-kind.1:
      say: S [ ผม=i:ผม ] | V อยาก=want ได้=get | O เสื้อเชิ้ต=shirt สีขาว=white@adjective-after-noun
      not: เสื้อเชิ้ต สีขาว > สีขาว เสื้อเชิ้ต @adjective-after-noun / เสื้อเชิ้ต ของ สีขาว @word-not-needed(ของ) / หนึ่ง เสื้อเชิ้ต สีขาว @word-not-needed(หนึ่ง)
    what-kind.2:
      say: S นีน่า=nina | V ต้องการ=need | O รองเท้า=shoe [ คู่=CLASSIFIER@classifier-for-noun(คู่,รองเท้า) ] ใหม่=new@adjective-after-noun
      not: รองเท้า คู่ ใหม่ > ใหม่ รองเท้า / ใหม่ คู่ รองเท้า @adjective-after-noun / รองเท้า คน ใหม่ @classifier-for-noun(คู่,รองเท้า)
    what-kind.3:
      say: S [ คุณ=you ] | V มี=have | O กล่อง=box [ ใบ=CLASSIFIER@classifier-for-noun(ใบ,กล่อง) ] ใหญ่=big@adjective-after-noun | X ไหม=QUESTION | Xb [ คะ=POLITE ]
      not: กล่อง ใบ ใหญ่ > ใหญ่ กล่อง / ใบ ใหญ่ กล่อง @adjective-after-noun / กล่อง เป็น ใหญ่ @word-not-needed(เป็น)
    what-kind.4:
      say: S เธอ=she | V ชอบ=like | O ชุดกระโปรง=dress สีแดง=red@adjective-after-noun
    what-kind.5:
      say: S นั่น=that:นั่น | V เป็น=be | C ราคา=price [ ที่=RELATIVE@modifier-linker(ที่) ] ดี=good@adjective-after-noun
      also:
        - นั่นราคาดี
        - ราคานั่นดี
    counting-and-amounts.1:
      say: S ทอม=tom | V ซื้อ=buy | O มะเขือเทศ=tomato สาม=three ลูก=CLASSIFIER@classifier-for-noun(ลูก,มะเขือเทศ)
      not: มะเขือเทศ สาม ลูก > สาม มะเขือเทศ @classifier-needed(ลูก) / สาม ลูก มะเขือเทศ @word-after-noun(สามลูก) / มะเขือเทศ สาม เล่ม @classifier-for-noun(ลูก,มะเขือเทศ)
    counting-and-amounts.2:
      say: S [ เรา=we ] | V ต้องการ=need | O ไข่=egg หก=six ฟอง=CLASSIFIER@classifier-for-noun(ฟอง,ไข่)
      not: ไข่ หก ฟอง > หก ไข่ @classifier-needed(ฟอง) / หก ฟอง ไข่ @word-after-noun(หกฟอง) / ไข่ หก ตัว @classifier-for-noun(ฟอง,ไข่)
    counting-and-amounts.3:
      say: S [ ผม=i:ผม ] | V ขอ=ask-for>want | O น้ำ=water สอง=two ขวด=bottle@word-after-noun(สองขวด) | X [ ครับ=POLITE ]
      not: น้ำ สอง ขวด > สอง ขวด น้ำ / สอง ขวด ของ น้ำ @word-after-noun(สองขวด) / สอง น้ำ @classifier-needed(ขวด)
    counting-and-amounts.4:
      say: P บน=on ถนน=street [ สาย=CLASSIFIER ] นี้=this | V มี=exist | O ร้านค้า=store:ร้านค้า | M เยอะ=many:เยอะ@word-after-noun(เยอะ)
      also:
        - V O (M P)
        - P O M ~V
        - O P V M
        - O P M ~V
        - ถนนสายนี้มีร้านค้าเยอะ
        - ถนนสายนี้ร้านค้าเยอะ
    counting-and-amounts.5:
      say: S [ ฉัน=i ] | V มี=have | O เงิน=money นิดหน่อย=a-little@word-after-noun(นิดหน่อย)
    story.1:
      say: S ลีโอ=leo | V อยาก=want ได้=get | O เสื้อโค้ต=coat ตัว=CLASSIFIER ใหม่=new
    story.2:
      say: S เขา=he กับ=with>and มีอา=mia | V อยู่=be:อยู่ | P ใน=in ร้าน=store ราคา=price แพง=expensive
    story.3:
      say: S ลีโอ=leo | V ลอง=try-on | O เสื้อโค้ต=coat สีดำ=black ห้า=five ตัว=CLASSIFIER และ=and สีน้ำเงิน=blue สี่=four ตัว=CLASSIFIER
    story.4:
      say: S เขา=he | V ไม่=not ชอบ=like | O เสื้อโค้ต=coat พวก=PLURAL นี้=this
    story.5:
      say: T จากนั้น=then | S เขา=he | V เห็น=see | O เสื้อโค้ต=coat สีน้ำตาล=brown | P บน=on เก้าอี้=chair
    story.6:
      say: S พี่=older-brother:พี่>i@kin-term-as-pronoun(พี่) | V อยาก=want ได้=get | O เสื้อโค้ต=coat สวยๆ=beautiful@doubling ตัว=CLASSIFIER นี้=this
    story.7:
      say: X พี่=older-brother:พี่ ลีโอ=leo _ | S นั่น=that:นั่น | C เสื้อโค้ต=coat ตัว=CLASSIFIER เก่า=old ของ=of พี่=older-brother:พี่>your | Xb นะ=SOFTENER
  questions:
    - ลีโอลองเสื้อโค้ตสีดำกี่ตัว | ห้าตัว | สี่ตัว | สองตัว
    - ลีโอชอบเสื้อโค้ตตัวไหน | ตัวเก่าของเขา | ตัวสีน้ำเงิน | ตัวที่เป็นของมีอา

getting-to-know-you:
  title: ทำความรู้จัก
  patterns:
    asking-what-who:
      name: ถามว่าอะไรและใคร
      shape:
        - S V อะไร
        - ใคร V O
      notes: question-word-in-place word-not-needed(ไหม)
    asking-where-when:
      name: ถามว่าที่ไหนและเมื่อไร
      shape:
        - S V ที่ไหน
        - S V เมื่อไร
      notes: question-word-in-place word-not-needed(ไหม)
  sentences:
    asking-what-who.1:
      say: S [ เธอ=you:เธอ ] | V เรียน=study | O อะไร=what+QUESTION@question-word-in-place
      not: เธอ เรียน อะไร > อะไร เธอ เรียน / เธอ อะไร เรียน / อะไร เรียน เธอ @question-word-in-place
    asking-what-who.2:
      say: S [ คุณ=you>your ] | V ชื่อ=name | C อะไร=what+QUESTION@question-word-in-place | X [ ครับ=POLITE ]
      not: คุณ ชื่อ อะไร > อะไร คุณ ชื่อ / คุณ อะไร ชื่อ @question-word-in-place / คุณ ชื่อ อะไร ไหม @word-not-needed(ไหม)
    asking-what-who.3:
      say: S ผู้หญิง=woman ตัวสูง=tall:ตัวสูง [ คน=CLASSIFIER ] นั้น=that | V คือ=be:คือ | C ใคร=who+QUESTION@question-word-in-place
      also:
        - ใครคือผู้หญิงตัวสูงคนนั้น
        - S C ~V
        - ผู้หญิงคนตัวสูงนั้นคือใคร
    asking-what-who.4:
      say: S คำ=word นี้=this | V แปลว่า=mean:แปลว่า | O อะไร=what+QUESTION@question-word-in-place
      not: แปลว่า อะไร > อะไร แปลว่า @question-word-in-place / เป็น แปลว่า อะไร @word-not-needed(เป็น) / แปลว่า ไหน @word-for-this-sense(อะไร,ไหน)
    asking-what-who.5:
      say: S ใคร=who+QUESTION@question-word-in-place | V มี=have | O คำถาม=question | X [ บ้าง=PARTICLE ]
      also:
        - S X V O
    asking-where-when.1:
      say: S [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V พักอยู่=live:พักอยู่ | P ที่ไหน=where+QUESTION@question-word-in-place
      not: พี่ พักอยู่ ที่ไหน > ที่ไหน พี่ พักอยู่ / พี่ ที่ไหน พักอยู่ / ที่ไหน พักอยู่ พี่ @question-word-in-place
    asking-where-when.2:
      say: S งานเลี้ยง=party | V [ จะ=FUTURE ] เริ่ม=start | T เมื่อไร=when+QUESTION@question-word-in-place
      also: T S V
    asking-where-when.3:
      say: S ห้องน้ำ=restroom | V อยู่=be:อยู่ | P ที่ไหน=where+QUESTION@question-word-in-place
      not: ห้องน้ำ อยู่ ที่ไหน > ที่ไหน อยู่ ห้องน้ำ @question-word-in-place / ห้องน้ำ เป็น ที่ไหน @word-for-this-sense(อยู่,เป็น) / ห้องน้ำ อยู่ ที่ไหน ไหม @word-not-needed(ไหม)
    asking-where-when.4:
      say: S ห้องสมุด=library | V ปิด=close | T เมื่อไร=when+QUESTION@question-word-in-place
      also: T S V
      not: ปิด เมื่อไร > ปิด เมื่อไร ไหม @word-not-needed(ไหม) / ปิด เมื่อ @word-for-this-sense(เมื่อไร,เมื่อ) / ปิด ที่ เมื่อไร @word-not-needed(ที่)
    asking-where-when.5:
      say: S แขก=guest [ ของ=of ] เรา=we>our | V อยู่=be:อยู่ | P ที่ไหน=where+QUESTION@question-word-in-place
    story.1:
      say: S ลีโอ=leo | V คุย=talk | M กับ=with ผู้หญิง=woman คน=CLASSIFIER หนึ่ง=one | P บน=on รถไฟ=train
    story.2:
      say: S คุณ=you | V ทำงาน=work | P ที่ไหน=where+QUESTION | X ครับ=POLITE
    story.3:
      say: S ฉัน=i | V ทำงาน=work | P ที่=at ออฟฟิศ=office | Pb ใกล้=near สะพาน=bridge เก่า=old | X ค่ะ=POLITE
    story.4:
      say: S น้องสาว=younger-sister ผม=i:ผม>my | X@adverb-before-verb ก็=also:ก็ | V ทำงาน=work | P ที่นั่น=there | Xb ครับ=POLITE _ | S2 เจ้านาย=boss ของ=of เธอ=she>her | C2 เข้มงวด=strict มาก=very | X2 เลย=EMPHASIS
      clauses: 2=main
    story.5:
      say: S น้องสาว=younger-sister คุณ=you>your | V ชื่อ=name | C อะไร=what+QUESTION | X คะ=POLITE
    story.6:
      say: S เธอ=she>her | V ชื่อ=name | C มีอา=mia | X ครับ=POLITE
    story.7:
      say: S ฉัน=i นี่แหละ=EMPHASIS | V คือ=be:คือ | C เจ้านาย=boss ที่=RELATIVE เข้มงวด=strict มาก=very ของ=of เธอ=she>her | X ค่ะ=POLITE
  questions:
    - ออฟฟิศอยู่ที่ไหน | ใกล้สะพาน | ใกล้ห้องสมุด | ใกล้โรงแรม
    - ผู้หญิงบนรถไฟคือใคร | เจ้านายของมีอา | หมอของมีอา | เพื่อนบ้านของมีอา

in-town:
  title: ในเมือง
  patterns:
    going-and-coming:
      name: ไปที่ไหนและมาจากไหน
      shape:
        - S ไป P
        - S มา จาก+P
      notes: place-after-verb destination-marker(ไป) source-marker(จาก)
    giving-instructions:
      name: บอกให้ทำ
      shape:
        - V O
        - ช่วย V O หน่อย
        - อย่า+V O
      notes: verb-first-in-command request-with(ช่วย) negative-command-with(อย่า)
  sentences:
    going-and-coming.1:
      say: S ทอม=tom | V ไป=go | P ตลาด=market@destination-after-verb
      not: ไป ตลาด > ตลาด ไป @place-after-verb / ไป ให้ ตลาด @word-not-needed(ให้) / เป็น ไป ตลาด @word-not-needed(เป็น)
    going-and-coming.2:
      say: S รถไฟ=train [ ขบวน=CLASSIFIER@classifier-for-noun(ขบวน,รถไฟ) ] นี้=this | V มา=come | P จาก=from@source-marker(จาก) ปารีส=paris
      not: มา จาก ปารีส > มา ปารีส จาก / ปารีส จาก มา @word-before-noun(จาก) / มา ของ ปารีส @word-for-this-sense(จาก,ของ)
    going-and-coming.3:
      say: S รถเมล์=bus [ คัน=CLASSIFIER@classifier-for-noun(คัน,รถเมล์) ] นี้=this | V ไป=go | P สนามบิน=airport@destination-after-verb | X ไหม=QUESTION
    going-and-coming.4:
      say: S เรา=we | V ไป=go | P ชายหาด=beach@destination-after-verb | T [ ทุก=every ] วันเสาร์=saturday
      also: T S V P
    going-and-coming.5:
      say: S ฉัน=i | V เดิน=walk | P จาก=from@source-marker(จาก) สถานี=station | Pb ไป=go>to@destination-marker(ไป) ออฟฟิศ=office
      also: S V Pb P / P S V Pb
      not: จาก สถานี ไป ออฟฟิศ > สถานี จาก ไป ออฟฟิศ @word-before-noun(จาก) / จาก สถานี ออฟฟิศ ไป @word-before-noun(ไป) / จาก สถานี ให้ ออฟฟิศ @destination-marker(ไป)
    giving-instructions.1:
      say: X ช่วย=help>please@request-with(ช่วย) | V เปิด=open+IMPERATIVE | O ประตู=door | Xb หน่อย=SOFTENER | Xc ค่ะ=POLITE
      also: X V O Xb / X V O Xc / X V O / V O Xb Xc / V O Xb / V O Xc ~X ~Xb ~Xc
      not: ช่วย เปิด ประตู หน่อย > ช่วย ประตู เปิด หน่อย @object-after-verb / หน่อย เปิด ประตู ช่วย @courtesy-before-verb / ช่วย หน่อย ประตู เปิด @particle-last(หน่อย)
    giving-instructions.2:
      say: V เลี้ยว=turn+IMPERATIVE@verb-first-in-command | P ขวา=right-direction | Pb ตรง=at:ตรง หัวมุม=corner | X [ ครับ=POLITE ]
      also: Pb V P X
    giving-instructions.3:
      say: V ดู=look:ดู+IMPERATIVE@verb-takes-direct-object(ดู) | O แผนที่=map | X [ สิ=EMPHASIS ]
      not: ดู แผนที่ สิ > สิ ดู แผนที่ / แผนที่ สิ ดู @particle-last(สิ) / ดู แก่ แผนที่ สิ @verb-takes-direct-object(ดู)
    giving-instructions.4:
      say: V อย่า=not:อย่า+IMPERATIVE@negative-command-with(อย่า) ลืม=forget | O ตั๋ว=ticket | X [ นะ=SOFTENER ]
      notes: left-unsaid
      not: อย่า ลืม ตั๋ว > ลืม อย่า ตั๋ว / ลืม ตั๋ว อย่า @negation-before-verb / ไม่มี ลืม ตั๋ว @negative-command-with(อย่า)
    giving-instructions.5:
      say: X กรุณา=please@request-with(กรุณา) | V รอ=wait+IMPERATIVE | P ที่นี่=here | Xb ค่ะ=POLITE
      also: X V P / V P Xb ~X ~Xb
      not: กรุณา รอ ที่นี่ > รอ ที่นี่ กรุณา / รอ กรุณา ที่นี่ @courtesy-before-verb / กรุณา ที่นี่ รอ @place-after-verb
    story.1:
      say: S มีอา=mia | V ไป=go | P สวนสาธารณะ=park | M กับ=with หมา=dog ของ=of ทอม=tom
    story.2:
      say: S เธอ=she | V ลืม=forget | O ทาง=way-route กลับ=return บ้าน=home _ | L2 จึง=so>and | V2 โทรหา=call:โทรหา | O2 ทอม=tom
      clauses: 2=main
    story.3:
      say: V ไม่ต้อง=not+must+IMPERATIVE ห่วง=worry:ห่วง _ | V2 เดิน=walk ตาม=follow+IMPERATIVE | O2 หมา=dog | X2 ไปเลย=EMPHASIS
      clauses: 2=main
    story.4:
      say: S หมา=dog | V วิ่ง=run | P จาก=from สวนสาธารณะ=park | Pb ไป=go>to ตลาด=market
    story.5:
      say: P ที่นั่น=there | S หมา=dog | V นั่ง=sit | Vb@verbs-in-time-order มอง=look | O กระดูก=bone ชิ้น=CLASSIFIER ใหญ่=big
    story.6:
      say: S มีอา=mia | V รอ=wait | T สิบ=ten นาที=minute _ | L2 แล้วก็=and+then | V2 ซื้อ=buy | O2 กระดูก=bone ชิ้น=CLASSIFIER นั้น=that
      clauses: 2=main
    story.7:
      say: T ตอนนี้=now | S หมา=dog | V จำ=remember | O ทาง=way-route กลับ=return บ้าน=home | Vb ได้=can>remember | X แล้ว=CHANGE_OF_STATE
  questions:
    - หมาวิ่งไปไหน | ไปตลาด | ไปสถานี | ไปชายหาด
    - มีอาซื้ออะไร | กระดูก | แผนที่ | ตั๋ว

free-time:
  title: เวลาว่าง
  patterns:
    being-able:
      name: บอกว่าทำอะไรได้
      shape:
        - S V O ได้
        - S V O เป็น
        - S V O ไม่ เป็น
      notes: ability-with(ได้) helper-after-verb skill-or-possibility(เป็น,ได้)
    how-often:
      name: บอกความถี่
      shape:
        - S V O T
        - บางครั้ง S V O
      notes: duration-after-verb word-before-noun(ทุก)
      forms:
        - วัน → ทุกวัน
        - สัปดาห์ → สัปดาห์ละครั้ง
  sentences:
    being-able.1:
      say: S ผม=i:ผม | V ว่ายน้ำ=swim | Vb เป็น=can:เป็น@skill-or-possibility(เป็น,ได้)
      not: ว่ายน้ำ เป็น > เป็น ว่ายน้ำ @helper-after-verb / รู้ ว่ายน้ำ / ว่ายน้ำ รู้ @ability-with(เป็น)
    being-able.2:
      say: S โอมาร์=omar | V เล่น=play-music | O กีตาร์=guitar | Vb เป็น=can:เป็น@skill-or-possibility(เป็น,ได้)
      not: เล่น กีตาร์ เป็น > เป็น เล่น กีตาร์ @helper-after-verb / เล่น เป็น กีตาร์ @word-before-word(กีตาร์,เป็น) / รู้ เล่น กีตาร์ @ability-with(เป็น)
    being-able.3:
      say: S [ เธอ=you:เธอ ] | V เต้นรำ=dance | Vb เป็น=can:เป็น@ability-with(เป็น) | X ไหม=QUESTION
    being-able.4:
      say: S พ่อ=father [ ของ=of ] ฉัน=i>my | V ร้องเพลง=sing | Vb ไม่=not เป็น=can:เป็น@ability-with(เป็น)
      not: ร้องเพลง ไม่ เป็น > ไม่ ร้องเพลง เป็น / ร้องเพลง เป็น ไม่ @negation-before-denied / ไม่ เป็น ร้องเพลง @helper-after-verb
    being-able.5:
      say: T พรุ่งนี้=tomorrow | S เรา=we | V มา=come | Vb ได้=can@skill-or-possibility(เป็น,ได้)
      also:
        - S V (Vb T)
        - พรุ่งนี้เราสามารถมาได้
        - เราสามารถมาได้พรุ่งนี้
        - เราสามารถมาพรุ่งนี้ได้
        - เราสามารถมาพรุ่งนี้
      not: มา ได้ > มา เป็น / เป็น มา @skill-or-possibility(เป็น,ได้) / มา สามารถ @ability-with(ได้)
    how-often.1:
      say: S ลีโอ=leo | V เดินทาง=travel | T บ่อย=often@duration-after-verb
      not: ลีโอ เดินทาง บ่อย > ลีโอ บ่อย เดินทาง / บ่อย ลีโอ เดินทาง @duration-after-verb / เดินทาง ลีโอ บ่อย @subject-before-verb
    how-often.2:
      say: S ฉัน=i | V อ่านหนังสือ=read:อ่านหนังสือ | T ทุก=every@word-before-noun(ทุก) วัน=day
      also: T S V
      not: ทุก วัน > วัน ทุก @word-before-noun(ทุก) / ทั้งหมด วัน @word-for-this-sense(ทุก,ทั้งหมด) / บน ทุก วัน @word-not-needed(บน)
    how-often.3:
      say: T บางครั้ง=sometimes@time-first | S เรา=we | L [ ก็=LINKER ] | V ดู=watch | O หนัง=movie เก่า=old
      also: S L V O T / S T L V O
    how-often.4:
      say: S เธอ=she | V ฟัง=listen | O เพลง=song>music | P ใน=in รถ=car | T เสมอ=always@duration-after-verb
      also: P S V O T / S V O T P
      not: ฟัง เพลง ใน รถ เสมอ > เสมอ ฟัง เพลง ใน รถ @duration-after-verb / ฟัง เสมอ เพลง ใน รถ @manner-after-object / ฟัง ถึง เพลง ใน รถ เสมอ @verb-takes-direct-object(ฟัง)
    how-often.5:
      say: S พวกเขา=they | V เล่น=play | O เทนนิส=tennis | T สัปดาห์=week ละ=every:ละ@word-after-noun(ละ) ครั้ง=time-occasion>once
      also: T S V O
      not: สัปดาห์ ละ ครั้ง > ละ สัปดาห์ ครั้ง / ครั้ง สัปดาห์ ละ / สัปดาห์ ครั้ง ละ @fixed-expression(สัปดาห์ละครั้ง)
    story.1:
      say: S นีน่า=nina | V ไป=go | P ที่=at>to แม่น้ำ=river | T บ่อย=often _ | L2 แต่=but | S2 เธอ=she | V2 ว่ายน้ำ=swim | V2b ไม่=not เป็น=can:เป็น
      clauses: 2=main
    story.2:
      say: S คุณซิลวา=mr-silva | V ว่ายน้ำ=swim | P ที่นั่น=there | T ทุก=every เช้า=morning
    story.3:
      say: S คุณ=you | V ช่วย=help สอน=teach | O หนู=i:หนู@kin-term-as-pronoun(หนู) | Vb ได้=can | X ไหม=QUESTION | Xb คะ=POLITE
    story.4:
      say: X ได้=can>yes ครับ=POLITE _ | L แต่=but | S ผม=i:ผม | Xb@adverb-before-verb ก็=also:ก็ | V ต้องการ=need | O ความช่วยเหลือ=help-noun | Xc เหมือนกัน=also:เหมือนกัน _ | S2 ผม=i:ผม | V2 ส่ง=send | O2 รูป=photo | V2b ไม่=not เป็น=can:เป็น
      clauses: 2=main
    story.5:
      say: S พวกเขา=they | V ฝึก=practice-verb | M ด้วยกัน=together | T ทุก=every วันเสาร์=saturday
    story.6:
      say: T ตอนนี้=now | S นีน่า=nina | V ว่ายน้ำ=swim | Vb เป็น=can:เป็น | X แล้ว=CHANGE_OF_STATE
    story.7:
      say: L ส่วน=whereas:ส่วน>and | S คุณซิลวา=mr-silva | Lb ก็=LINKER | V ส่ง=send | O รูป=photo แมว=cat ของ=of เขา=he>his | T วัน=day ละ=every:ละ | M ยี่สิบ=twenty รูป=CLASSIFIER
  questions:
    - นีน่ากับคุณซิลวาฝึกด้วยกันบ่อยแค่ไหน | ทุกวันเสาร์ | ทุกเช้า | ทุกวันอาทิตย์
    - คุณซิลวาส่งรูปอะไร | แมวของเขา | สวนของเขา | แม่น้ำ
