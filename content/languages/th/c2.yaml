understatement:
  title: พูดน้อยแต่กินความมาก
  patterns:
    double-negative:
      name: ยอมรับด้วยการปฏิเสธสิ่งตรงข้าม
      shape:
        - S ใช่ว่า จะ ไม่+V
        - ไม่ใช่ว่า S ไม่+V
      notes: double-negative negation-with(ใช่ว่า)
    dry-irony:
      name: ประชดหน้าตาย
      shape:
        - S คง เรียก ว่า C ไม่ได้
        - S ห่างไกลจาก คำว่า C
        - S ไม่ใช่ C สักเท่าไร
      notes: understatement-with(สักเท่าไร) understatement-with(ห่างไกลจากคำว่า)
  sentences:
    double-negative.1:
      say: V ไม่ใช่=not+be@double-negative | C เรื่อง=matter ผิดปกติ=unusual | L2 ที่=that-clause:ที่ | S2 ราคา=price | V2 [ จะ=AUXILIARY ] ผันผวน=fluctuate | T2 [ ใน=in>at ] ช่วง=time:ช่วง นี้=this ของ=of ปี=year
      clauses: 2=S
      also:
        - (T2 V-C-L2-S2-V2) / V C L2 (T2 S2) V2 / L2 S2 V2 T2 _ V C
        - (T2 S2-V2) _ V C ~L2
        - V C L2 S2 T2 V2
      not: ไม่ใช่ เรื่อง ผิดปกติ > ไม่ เรื่อง ผิดปกติ @word-for-this-sense(ไม่ใช่,ไม่) / ไม่ใช่ ผิดปกติ เรื่อง @adjective-after-noun / ไม่ คือ เรื่อง ผิดปกติ @negative-verb(ไม่ใช่)
    double-negative.2:
      say: S ข้อเสนอ=proposal ของคุณ=your | X ใช่ว่า=not:ใช่ว่า@double-negative | V [ จะ=AUXILIARY ] ไม่มี=not+have>without | O ข้อดี=merit _ | L2 แต่=but | V2 ต้องมี=need:ต้องมี | O2 งบประมาณ=budget [ ที่=RELATIVE ] สมจริง=realistic กว่านี้=than+this>more | X2 [ ค่ะ=POLITE ]
      clauses: 2=main
      also:
        - X S V O _ L2 V2 O2 X2
        - S X V O X2 _ L2 V2 O2
        - X S V O X2 _ L2 V2 O2
        - ข้อเสนอของคุณใช่ว่าไม่มีข้อดี _ แต่จะต้องมีงบประมาณที่สมจริงกว่านี้ค่ะ
        - ใช่ว่าข้อเสนอของคุณไม่มีข้อดี _ แต่จะต้องมีงบประมาณที่สมจริงกว่านี้ค่ะ
        - ข้อเสนอของคุณใช่ว่าไม่มีข้อดีค่ะ _ แต่จะต้องมีงบประมาณที่สมจริงกว่านี้
    double-negative.3:
      say: T แม้แต่=even ตอนนี้=now _ | S การคืนดี=reconciliation ระหว่าง=between สอง=two ครอบครัว=family | L [ ก็=LINKER ] | X ใช่ว่า=not:ใช่ว่า@double-negative | C [ จะ=AUXILIARY ] เป็นไปไม่ได้=impossible
      also:
        - S L X C _ T / S _ T L X C
        - T L X S C / X S C _ T
      not: ใช่ว่า จะ เป็นไปไม่ได้ > จะ เป็นไปไม่ได้ ใช่ว่า @negation-before-denied / อย่า จะ เป็นไปไม่ได้ @word-for-this-sense(ใช่ว่า,อย่า) / ใช่ว่า เป็นไปไม่ได้ จะ @marker-before-verb(จะ)
    double-negative.4:
      say: S [ ฉัน=i ] | V พูด=speak>say | Vb ไม่ได้{mâi-dâai}=not+can@double-negative | L2 ว่า=that-clause | V2 ไม่=not โหยหา=nostalgia:โหยหา | O2 สมัย=times-period:สมัย>year [ เป็น=be>as ] นักศึกษา=student
      clauses: 2=O
      also:
        - S V L2 V2 O2 Vb
        - V Vb L2 S V2 O2
    double-negative.5:
      say: X ไม่ใช่ว่า=not:ไม่ใช่ว่า@double-negative | S เรา=we | V ไม่=not>unaware รู้=know>unaware | O [ ถึง=about:ถึง ] ความเสี่ยง=risk ของ=of การเดินทาง=journey [ อัน=RELATIVE ] ยากลำบาก=arduous เช่นนี้=such
      also: S X V O / O _ X S V
      not: ไม่ใช่ว่า เรา ไม่ รู้ > เรา ไม่ ไม่ รู้ @word-needed(ไม่ใช่ว่า) / ไม่ใช่ว่า เรา รู้ ไม่ @negation-before-verb / ไม่มี เรา ไม่ รู้ @word-for-this-sense(ไม่ใช่ว่า,ไม่มี)
    dry-irony.1:
      say: S [ การ=NOMINALIZER ] ทำ=make>lose ร่ม=umbrella หาย=disappear>lose@split-verb(ทำหาย) สาม=three คัน=CLASSIFIER | T ใน=in สัปดาห์=week เดียว=one:เดียว _ | V คง=probably>hardly-ironic@understatement-with(คงไม่ใช่) ไม่ใช่=not+be | C ข้อพิสูจน์=proof ว่า=that-clause ความจำ=memory เป็นเลิศ=infallible:เป็นเลิศ
      also:
        - การทำร่มสามคันหายในสัปดาห์เดียว _ คงไม่ใช่ข้อพิสูจน์ว่าความจำเป็นเลิศ
        - การทำร่มหายในสัปดาห์เดียวสามคันคงไม่ใช่ข้อพิสูจน์ว่าความจำเป็นเลิศ
    dry-irony.2:
      say: S โรงแรม=hotel ของเรา=our | P [ ซึ่ง=RELATIVE อยู่=be:อยู่ ] ระหว่าง=between สนามบิน=airport กับ=with>and ทางหลวง=highway _ | V ห่างไกล=far:ห่างไกล>anything-but@understatement-with(ห่างไกลจากคำว่า) | C จาก=from คำว่า=word:คำว่า สงบ=tranquil
      also:
        - โรงแรมของเราซึ่งอยู่ระหว่างทางหลวงกับสนามบิน _ ห่างไกลจากคำว่าสงบ
        - โรงแรมของเราอยู่ระหว่างสนามบินกับทางหลวง _ ห่างไกลจากคำว่าสงบ
      not: ห่างไกล จาก คำว่า สงบ > จาก ห่างไกล คำว่า สงบ / ห่างไกล จาก สงบ คำว่า / ห่างไกล คำว่า จาก สงบ @fixed-expression(ห่างไกลจากคำว่า)
    dry-irony.3:
      say: M ดูจาก=judging-by ข้อความ=message [ แล้ว=already ] _ | S ความกระชับ=brevity | V [ คง=probably ] ไม่ใช่=not+be | C จุดแข็ง=strong-point ของพี่=your:ของพี่@kin-term-as-pronoun(พี่) | Mb สักเท่าไร=exactly:สักเท่าไร@understatement-with(สักเท่าไร)
      also:
        - S V C Mb _ M
        - ดูจากข้อความของพี่แล้ว _ ความกระชับคงไม่ใช่จุดแข็งสักเท่าไร
        - M _ S V C ~Mb
        - ดูจากข้อความแล้ว _ จุดแข็งของพี่คงไม่ใช่ความกระชับสักเท่าไร
      not: ไม่ใช่ จุดแข็ง ของพี่ สักเท่าไร > ไม่ใช่ สักเท่าไร จุดแข็ง ของพี่ / สักเท่าไร ไม่ใช่ จุดแข็ง ของพี่ @detail-after-description / ไม่ จุดแข็ง ของพี่ สักเท่าไร @word-for-this-sense(ไม่ใช่,ไม่)
    dry-irony.4:
      say: S แครอท=carrot สอง=two หัว=CLASSIFIER กับ=with>and มันฝรั่ง=potato เย็นชืด=cold:เย็นชืด _ | X คง=probably>hardly-ironic@understatement-with(คง…ไม่ได้) | V เรียก=call-name>be | C ว่า=QUOTATIVE อาหารเย็น=dinner สุดหรู=opulent:สุดหรู | Vb ไม่ได้{mâi-dâai}=not+can>hardly-ironic
      also:
        - S X V Vb C / S V C X Vb
        - มันฝรั่งเย็นชืดกับแครอทสองหัว _ คงเรียกว่าอาหารเย็นสุดหรูไม่ได้
      not: คง เรียก ว่า > เรียก คง ว่า @adverb-before-verb / คง โทร ว่า @word-for-this-sense(เรียก,โทร) / คง เรียก ที่ @word-for-this-sense(ว่า,ที่)
    dry-irony.5:
      say: S คำอธิบาย=explanation ของเธอ=her | L2 [ ซึ่ง=RELATIVE ] | C2 เต็มไปด้วย=full+of ศัพท์เฉพาะ=jargon [ ทางเทคนิค=technical ] _ | V ห่างไกลจาก=far-from>anything-but@understatement-with(ห่างไกลจากคำว่า) | C คำว่า=word:คำว่า เป็นประโยชน์=helpful | E สำหรับ=for>to มือใหม่=beginner
      clauses: 2=in-S
      also: (E S-L2-C2) V C
    story.1:
      say: T หลัง=after:หลัง บรรจงทำ=painstaking+work-noun อยู่=PROGRESSIVE หลาย=many ชั่วโมง=hour _ | S โอมาร์=omar | L ก็=LINKER | V เสิร์ฟ=serve | O เค้ก=cake วันเกิด=birthday ดำสนิท=black+completely | R ให้=give ซาร่า=sara
    story.2:
      say: X คง=probably>hardly-ironic | V เรียก=call-name>be | C ว่า=QUOTATIVE ผลงานชิ้นเอก=masterpiece | Vb ไม่ได้{mâi-dâai}=not+can>hardly-ironic _ | L2 แต่=but | S2 ตรงกลาง=middle:ตรงกลาง | L2b ก็=LINKER | X2 ใช่ว่า=not:ใช่ว่า | V2 จะ=AUXILIARY ไร้=without:ไร้ | O2 รสชาติ=flavor | M2 เสียทีเดียว=entirely:เสียทีเดียว
      clauses: 2=main
    story.3:
      say: S โอมาร์=omar | V พยายาม=try ตัด=cut | O เค้ก=cake สัก=some:สัก ชิ้น=slice:ชิ้น | M อย่าง=ADVERBIAL ขุ่นเคือง=indignant _ | L2 แล้ว=then:แล้ว>and | S2 มีด=knife | L2b ก็=LINKER | V2 หัก=break-intransitive:หัก
      clauses: 2=main
    story.4:
      say: T จากนั้น=then | S ทอม=tom | L ก็=LINKER | V มาถึง=arrive | M พร้อม=with:พร้อม เค้ก=cake อัน=RELATIVE ไร้ที่ติ=impeccable _ | L2 ซึ่ง=RELATIVE | S2 ซาร่า=sara | V2 สั่ง=order ไว้=DURATIVE | T2 ล่วงหน้า=beforehand หนึ่ง=one สัปดาห์=week
      clauses: 2=in-M
    story.5:
      say: V2 แต่งงาน=marriage:แต่งงาน กัน=each-other | T2 มา=PERFECT>after สิบ=ten ปี=year แล้ว=already | X@address-first นะ=SOFTENER ที่รัก=dear _ | S หายนะ=calamity ครั้ง=CLASSIFIER นี้=this | Xb ใช่ว่า=not:ใช่ว่า | C จะ=AUXILIARY เหนือความคาดหมาย=unexpected:เหนือความคาดหมาย | M เสียทีเดียว=wholly:เสียทีเดียว
  questions:
    - เกิดอะไรขึ้นตอนที่โอมาร์พยายามตัดเค้ก | มีดหัก | จานตก | เขาเจ็บนิ้ว
    - ทำไมทอมถึงเอาเค้กมา | ซาร่าสั่งไว้ | โอมาร์โทรไปขอให้ช่วย | เป็นเค้กที่เหลือจากร้าน

speeches:
  title: สุนทรพจน์
  patterns:
    rhetorical-question:
      name: ถามโดยไม่ต้องการคำตอบ
      shape:
        - มี ใคร บ้าง ที่ ไม่+V
        - S จะ+V ได้ อย่างไร
        - S V จริงๆ หรือ
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: วางสิ่งตรงข้ามให้รับกัน
      shape:
        - S V O แต่ S V O
        - S ไม่ได้+V เพื่อ V แต่ เพื่อ V
      notes: parallel-halves whereas-with(ส่วน)
  sentences:
    rhetorical-question.1:
      say: P ในหมู่=among:ในหมู่ พวกเรา=we:พวกเรา _ | V [ มี=exist ] | O ใคร=who+QUESTION@rhetorical-question [ บ้าง=PARTICLE ] | L2 [ ที่=RELATIVE ] | T2 ไม่เคย=never | V2 เผลอใจ=succumb+temptation | V2b ผัดผ่อน=postpone:ผัดผ่อน | O2 งาน=task ยากๆ=difficult _ | X [ ครับ=POLITE ]
      clauses: 2=in-O
      also:
        - V O P L2 T2 V2 V2b O2 X
        - มีใครในหมู่พวกเราบ้างที่ไม่เคยเผลอใจผัดผ่อนงานยากๆ _ ครับ
        - มีใครในหมู่พวกเราที่ไม่เคยเผลอใจผัดผ่อนงานยากๆ _ บ้างครับ
        - ในหมู่พวกเรา _ มีใครที่ไม่เคยเผลอใจผัดผ่อนงานยากๆ _ บ้างครับ
        - P V O X L2 T2 V2 V2b O2
    rhetorical-question.2:
      say: S คนรุ่นหลัง=posterity | V จะ=FUTURE มอง=look>think | O เรา=we | M อย่างไร=how+QUESTION>what@rhetorical-question _ | L2 หาก=if:หาก | S2 [ เรา=we ] | V2 ผลาญ=squander | O2 ทุกอย่าง=everything ที่=RELATIVE สืบทอดมา=inherit:สืบทอดมา
      also: L2 S2 V2 O2 _ S V O M
      not: คนรุ่นหลัง จะ มอง เรา อย่างไร > อย่างไร จะ คนรุ่นหลัง มอง เรา / คนรุ่นหลัง จะ อย่างไร มอง เรา @question-word-in-place / คนรุ่นหลัง จะ มอง อย่างไร เรา @manner-after-object
    rhetorical-question.3:
      say: S พรสวรรค์=talent [ อัน=RELATIVE ] ล้ำเลิศ=great-degree:ล้ำเลิศ | V [ จะ=AUXILIARY ] มี=have>be | O ประโยชน์=use-benefit อะไร=what+QUESTION@rhetorical-question _ | L2 หาก=if:หาก | V2 ขาด=lack>without | O2 ความมุมานะ=tenacity | M2 [ ที่จะ=LINKER ] ทำงาน=work>work-noun ให้เสร็จ=finish:ให้เสร็จ
      also:
        - (L2-V2-O2-M2 S) V O
        - L2 S V2 O2 M2 _ V O
        - พรสวรรค์อันล้ำเลิศมีประโยชน์อะไรหากจะขาดความมุมานะที่จะทำงานให้เสร็จ
      not: ประโยชน์ อะไร > อะไร ประโยชน์ @word-after-noun(อะไร) / ประโยชน์ ใคร @word-for-this-sense(อะไร,ใคร) / อะไร ใช้ @word-for-this-sense(ประโยชน์,ใช้)
    rhetorical-question.4:
      say: S ฉัน=i | V จะ=AUXILIARY ปล่อยผ่าน=condone | O พฤติกรรม=behavior ใจดำ=callous เช่นนี้=such _ | L2 แล้ว=then:แล้ว>and | T2 ยัง=still>nevertheless | V2 เรียก=call-name | O2 ตัวเอง=self | C2 ว่า=QUOTATIVE หมอ=doctor | V2b ได้=can | M2 อย่างไร=how+QUESTION@rhetorical-question
      clauses: 2=main
      also:
        - ฉันปล่อยผ่านพฤติกรรมใจดำเช่นนี้ _ แล้วจะยังเรียกตัวเองว่าหมอได้อย่างไร
        - ฉันปล่อยผ่านพฤติกรรมใจดำเช่นนี้ _ แล้วยังจะเรียกตัวเองว่าหมอได้อย่างไร
        - ปล่อยผ่านพฤติกรรมใจดำเช่นนี้ _ แล้วฉันจะยังเรียกตัวเองว่าหมอได้อย่างไร
    rhetorical-question.5:
      say: S ทุกท่าน=you-plural:ทุกท่าน | V เชื่อ=believe | M จริงๆ=really _ | X หรือ=QUESTION@rhetorical-question | Xb [ คะ=POLITE ] | L2 ว่า=that-clause | S2 น้ำ=water สะอาด=clean | V2 เป็น=be | C2 เพียง=only:เพียง สินค้า=commodity ทั่วๆ_ไป=like-similar+any+other
      clauses: 2=O
      also:
        - S V (M L2-S2-V2-C2) X Xb
        - S V M X L2 S2 V2 C2 Xb
      not: เชื่อ จริงๆ หรือ > หรือ จริงๆ เชื่อ @question-particle-last(หรือ) / เชื่อ จริงๆ อะไร @word-for-this-sense(หรือ,อะไร) / ทำ เชื่อ จริงๆ หรือ @word-not-needed(ทำ)
    balanced-opposites.1:
      say: S ความไว้วางใจ=trust-noun | V ใช้เวลา=take-time>build | Vb สร้าง=build | T@duration-after-verb หลาย=many ปี=year _ | L2 แต่=but@parallel-halves | V2 สูญสิ้น=lose:สูญสิ้น [ ได้=can ] | T2 ใน=in ไม่กี่=few วินาที=second-time
      clauses: 2=main
      also:
        - S V T Vb _ L2 V2 T2
        - Vb S V T _ L2 V2 T2
        - ความไว้วางใจใช้เวลาสร้างหลายปี _ แต่สูญสิ้นในไม่กี่วินาทีได้
        - S Vb V T _ L2 V2 T2
      not: แต่ สูญสิ้น > สูญสิ้น แต่ @linker-between-clauses / แต่ เป็น สูญสิ้น @word-not-needed(เป็น) / แต่ หลงทาง @word-for-this-sense(สูญสิ้น,หลงทาง)
    balanced-opposites.2:
      say: S ชื่อเสียง=fame [ นั้น=TOPIC@topic-marker(นั้น) ] | C อึกทึก=loud:อึกทึก และ=and ไม่จีรัง=ephemeral _ | L2 ส่วน=whereas:ส่วน@parallel-halves | S2 มิตรภาพ=friendship แท้=genuine [ นั้น=TOPIC ] | C2 เงียบสงบ=quiet:เงียบสงบ และ=and ยั่งยืน=lasting
      clauses: 2=main
      also:
        - S2 C2 _ L2 S C
        - ชื่อเสียงนั้นไม่จีรังและอึกทึก _ ส่วนมิตรภาพแท้นั้นยั่งยืนและเงียบสงบ
        - ชื่อเสียงนั้นไม่จีรังและอึกทึก _ ส่วนมิตรภาพแท้นั้นเงียบสงบและยั่งยืน
        - ชื่อเสียงนั้นอึกทึกและไม่จีรัง _ ส่วนมิตรภาพแท้นั้นยั่งยืนและเงียบสงบ
      not: ส่วน มิตรภาพ แท้ > มิตรภาพ ส่วน แท้ @linker-between-clauses / ส่วน แท้ มิตรภาพ @adjective-after-noun / ระหว่าง มิตรภาพ แท้ @word-for-this-sense(ส่วน,ระหว่าง)
    balanced-opposites.3:
      say: S เรา=we | V ไม่ได้=not:ไม่ได้ มา=come | L2 เพื่อ=so-that | V2 คร่ำครวญ=lament | O2 ถึง=about:ถึง อดีต=past-noun _ | L3 แต่=but-rather@parallel-halves [ มา=come ] เพื่อ=so-that | V3 เตรียมรับ=prepare+for | O3 อนาคต=future | X [ ค่ะ=POLITE ]
      also:
        - S V L2 V2 O2 X _ L3 V3 O3
      clauses: 3=beside-2
    balanced-opposites.4:
      say: T ยาม=in:ยาม สันโดษ=solitary>solitude _ | S ผม=i:ผม | V เรียนรู้=learn:เรียนรู้ | Vb ที่จะ=LINKER เข้าใจ=understand | O ตัวเอง=self _ | T2 ยาม=in:ยาม@parallel-halves มีเพื่อน=companionship:มีเพื่อน _ | S2 [ ผม=i:ผม ] | V2 เรียนรู้=learn:เรียนรู้ | V2b ที่จะ=LINKER เข้าใจ=understand | O2 ผู้อื่น=other:ผู้อื่น
      clauses: 2=main
      also:
        - (T S-V-Vb-O) _ (T2 S2-V2-V2b-O2)
        - T V Vb O _ T2 S V2 V2b O2 ~S2
    balanced-opposites.5:
      say: T ทุกครั้งที่=every+time-occasion มี=have>with เพื่อน=friend ใหม่=new _ | S ความทุกข์=sorrow:ความทุกข์ [ ของเรา=our ] | L [ ก็=LINKER ] | V ลดลง=diminish _ | S2 ความสุข=joy:ความสุข | L2 [ ก็=LINKER>and@parallel-halves ] | V2 ทวีขึ้น=multiply:ทวีขึ้น
      clauses: 2=main
      also:
        - T _ S2 L2 V2 _ S L V / S L V _ S2 L2 V2 _ T
        - ทุกครั้งที่มีเพื่อนใหม่ _ ความทุกข์ก็ลดลง _ ความสุขของเราก็ทวีขึ้น
        - ทุกครั้งที่มีเพื่อนใหม่ _ ความสุขของเราก็ทวีขึ้น _ ความทุกข์ก็ลดลง
      not: ความสุข ก็ ทวีขึ้น > ก็ ความสุข ทวีขึ้น @linker-after-subject / การสุข ก็ ทวีขึ้น @word-for-this-sense(ความ,การ) / ทวีขึ้น ก็ ความสุข @subject-before-verb
    story.1:
      say: S เทศบาล=town:เทศบาล | V วางแผน=plan-verb | Vb จะ=FUTURE รื้อถอน=demolish | O สะพาน=bridge เก่า=old ที่=RELATIVE ทรุดโทรม=derelict:ทรุดโทรม _ | S2 คุณซิลวา=mr-silva | L2 จึง=so | V2 ลุกขึ้น=stand-up | V2b@verbs-in-time-order พูด=speak
      clauses: 2=main
    story.2:
      say: V มี=exist | O ท่าน=you-plural:ท่าน ใด=which:ใด+QUESTION บ้าง=PARTICLE | X ครับ=POLITE _ | L2 ที่=RELATIVE | T2 ตอนเด็กๆ=as+child _ | V2 ไม่ได้=not:ไม่ได้+PAST หัด=learn:หัด | V2b ตกปลา=fish-verb | P2 จาก=from สะพาน=bridge นั้น=that
      clauses: 2=in-O
    story.3:
      say: S สะพาน=bridge>it | V เคย=ever ค้ำจุน=support:ค้ำจุน | O เรา=we | T ยาม=in:ยาม เรา=we>our เยาว์วัย=youth:เยาว์วัย _ | S2 เรา=we | L2 ก็=LINKER>and | V2 ต้อง=must ค้ำจุน=support:ค้ำจุน | O2 สะพาน=bridge>it | T2 ยาม=in:ยาม มัน=it>its ชรา=old-age:ชรา
      clauses: 2=main
    story.4:
      say: T สิ้น=end-verb:สิ้น>after เสียงปรบมือ=applause อัน=RELATIVE กึกก้อง=resounding _ | S มีคน=someone:มีคน | V ถาม=ask | L2 ว่า=that-clause | S2 การ=NOMINALIZER วางแผน=plan-verb ซ่อมแซม=repair-noun:ซ่อมแซม | V2 จะ=FUTURE ใช้เวลา=take-time | T2 นานแค่ไหน=how-long+QUESTION
      clauses: 2=O
    story.5:
      say: S คุณซิลวา=mr-silva | V หยิบ=take:หยิบ | O แบบแปลน=technical-drawing อัน=RELATIVE พิถีพิถัน=meticulous | L2 ที่=RELATIVE | S2 เขา=he | V2 เขียน=write เสร็จ=finish | T2 เมื่อ=at:เมื่อ ยี่สิบ=twenty ปี=year ก่อน=earlier:ก่อน | P ออกมา=out:ออกมา จาก=from กระเป๋า=bag
      clauses: 2=in-O
  questions:
    - คุณซิลวาชวนให้ผู้ฟังนึกถึงอะไร | การหัดตกปลา | การเดินไปโรงเรียน | น้ำท่วมครั้งใหญ่
    - ในกระเป๋าของเขามีอะไร | แบบแปลนสำหรับซ่อมสะพาน | รูปถ่ายของภรรยา | หินก้อนหนึ่งจากสะพาน

contracts:
  title: สัญญา
  patterns:
    rights-and-duties:
      name: ระบุสิทธิและหน้าที่
      shape:
        - S มีสิทธิ V O
        - S มีหน้าที่ V O
        - S จะต้อง+V O
      notes: formal-right-with(มีสิทธิ) formal-duty-with(มีหน้าที่) formal-duty-with(จะต้อง)
    remote-condition:
      name: กำหนดเผื่อกรณีที่ไม่น่าจะเกิด
      shape:
        - หาก S V S จะ+V
        - ในกรณีที่ S V S จะ+V
      notes: remote-condition-with(ในกรณีที่) condition-with(หาก) literary-form(หาก)
  sentences:
    rights-and-duties.1:
      say: S ผู้เช่า=tenant | V มีสิทธิ=entitled@formal-right-with(มีสิทธิ) | Vb ใช้=use | O สวน=garden _ | L2 และ=and | V2 มีหน้าที่=obliged@formal-duty-with(มีหน้าที่) | V2b บำรุงรักษา=maintain
      clauses: 2=main
      also: S V Vb L2 V2 V2b O / S V2 V2b O _ L2 V Vb / S V2 V2b L2 V Vb O
      not: มีสิทธิ ใช้ > ใช้ มีสิทธิ @word-before-word(มีสิทธิ,ใช้) / เป็น มีสิทธิ ใช้ @word-not-needed(เป็น) / ถูก มีสิทธิ ใช้ @word-not-needed(ถูก)
    rights-and-duties.2:
      say: S พนักงาน=employee ทุกคน=everyone>all | V [ จะ=AUXILIARY ] ต้อง=must>require@formal-duty-with(จะต้อง) | Vb ปฏิบัติตาม=adhere:ปฏิบัติตาม | O กฎ=rule ความปลอดภัย=safety [ อัน=RELATIVE ] เคร่งครัด=stringent ของ=of ห้องทดลอง=laboratory
      also:
        - พนักงานทุกคนจะต้องปฏิบัติตามกฎความปลอดภัยของห้องทดลองอันเคร่งครัด
        - พนักงานจะต้องปฏิบัติตามกฎความปลอดภัยอันเคร่งครัดของห้องทดลองทุกคน
      not: จะ ต้อง ปฏิบัติตาม > ต้อง จะ ปฏิบัติตาม @word-before-word(จะ,ต้อง) / ถูก ต้องการ ปฏิบัติตาม @formal-duty-with(จะต้อง) / ปฏิบัติตาม จะ ต้อง @helper-before-verb
    rights-and-duties.3:
      say: S สัญญา=contract | V กำหนด=stipulate@formal-duty-with(กำหนดให้) | L2 ให้=let:ให้>that-clause | S2 เรา=we | V2 [ ต้อง=must ] ชำระ=pay:ชำระ | O2 ใบแจ้งหนี้=invoice ทุกฉบับ=every:ทุก+CLASSIFIER | T2 ภายใน=within สามสิบ=thirty วัน=day
      also:
        - สัญญากำหนดให้เราต้องชำระใบแจ้งหนี้ภายในสามสิบวันทุกฉบับ
      clauses: 2=O
    rights-and-duties.4:
      say: M ในฐานะ=as:ในฐานะ ผู้รับมรดก=beneficiary แต่เพียงผู้เดียว=sole:แต่เพียงผู้เดียว _ | S ท่าน=you:ท่าน@polite-you(ท่าน) | V มีสิทธิ=have+right-entitlement@formal-right-with(มีสิทธิ) | Vb รับ=accept:รับ หรือ=or สละ=refuse:สละ | O มรดก=inheritance
      also:
        - S M V Vb O / S V Vb O M
        - ในฐานะผู้รับมรดกแต่เพียงผู้เดียว _ ท่านมีสิทธิสละหรือรับมรดก
        - ในฐานะผู้รับมรดกแต่เพียงผู้เดียว _ ท่านมีสิทธิรับมรดกหรือสละ
      not: ท่าน มีสิทธิ > มีสิทธิ ท่าน @subject-before-verb / แก มีสิทธิ @form-matches-listener / ท่าน เป็น มีสิทธิ @word-not-needed(เป็น)
    rights-and-duties.5:
      say: S ผู้เข้าร่วม=participant ทุกคน=everyone>every | V มีสิทธิ=have+right-entitlement@formal-right-with(มีสิทธิ) | Vb [ ที่จะ=LINKER ] ไม่เปิดเผยตัว=anonymity:ไม่เปิดเผยตัว _ | L2 ซึ่ง=RELATIVE | S2 นักวิจัย=researcher | V2 มีหน้าที่=have+duty@formal-duty-with(มีหน้าที่) | V2b [ ต้อง=must ] คุ้มครอง=protect:คุ้มครอง
      also:
        - ผู้เข้าร่วมมีสิทธิที่จะไม่เปิดเผยตัวทุกคน _ ซึ่งนักวิจัยมีหน้าที่ต้องคุ้มครอง
        - ผู้เข้าร่วมทุกคนมีสิทธิไม่เปิดเผยตัว _ ซึ่งนักวิจัยมีหน้าที่ที่จะต้องคุ้มครอง
      clauses: 2=in-V
    remote-condition.1:
      say: L2 หาก=if:หาก@remote-condition-with(หาก) | S2 [ คู่สัญญา=party-contract ] ฝ่ายใดฝ่ายหนึ่ง=any:ฝ่ายใดฝ่ายหนึ่ง | V2 ไม่=not>fail-to ปฏิบัติตาม=fulfill | O2 ข้อผูกพัน=obligation [ ในสัญญา=contractual:ในสัญญา ] _ | S ข้อตกลง=agreement | V [ จะ=FUTURE ] สิ้นสุดลง=end-verb:สิ้นสุดลง | T ทันที=immediately
      also: S V T _ L2 S2 V2 O2
    remote-condition.2:
      say: L2 หาก=if:หาก@remote-condition-with(หาก) | S2 [ ท่าน=you:ท่าน ] | V2 ไม่=not>fail-to ชำระคืน=repay | O2 เงินกู้=loan | T2 ตามกำหนด=on-time:ตามกำหนด _ | V [ จะ=FUTURE ] เกิด=accrue:เกิด | O ดอกเบี้ย=interest-money เพิ่มเติม=additional
      also: V O _ L2 S2 V2 O2 T2
      not: หาก ท่าน ไม่ > ควร ท่าน ไม่ @word-for-this-sense(หาก,ควร) / ท่าน ไม่ หาก @linker-first / หาก ท่าน อย่า @word-for-this-sense(ไม่,อย่า)
    remote-condition.3:
      say: L2 ในกรณีที่=in+case@remote-condition-with(ในกรณีที่) | V2 มี=exist | O2 ข้อพิพาท=dispute _ | L3 [ ซึ่ง=RELATIVE | V3 ไม่น่าจะ=unlikely เกิดขึ้น=happen ] _ | S ผู้เชี่ยวชาญ=expert อิสระ=independent | V จะ=FUTURE [ เป็นผู้=be+person ] ไกล่เกลี่ย=mediate
      clauses: 3=in-O2
      also:
        - S V L2 V2 O2 _ L3 V3
        - ในกรณีที่มีข้อพิพาทเกิดขึ้น _ ผู้เชี่ยวชาญอิสระจะเป็นผู้ไกล่เกลี่ย
      not: ในกรณีที่ มี ข้อพิพาท > มี ข้อพิพาท ในกรณีที่ @linker-first / ในกรณีที่ อยู่ ข้อพิพาท @word-for-this-sense(มี,อยู่) / ควร มี ข้อพิพาท @remote-condition-with(ในกรณีที่)
    remote-condition.4:
      say: L2 หาก=if:หาก@remote-condition-with(หาก) | V2 เกิด=arise:เกิด | O2 ข้อสงสัย=doubt-noun [ ใดๆ=any ] _ | M2 เกี่ยวกับ=about ความเป็นของแท้=authenticity ของ=of ภาพเขียน=painting _ | S เรา=we | V [ จะ=FUTURE ] คืนเงิน=refund-verb | M เต็มจำนวน=whole+amount>whole+price
      also: S V M _ L2 V2 O2 M2
    remote-condition.5:
      say: L2 ในกรณีที่=in+case>if@remote-condition-with(ในกรณีที่) | S2 ผู้ซื้อ=buyer | V2 ถอนตัว=withdraw | P2 จาก=from การซื้อขาย=sale:การซื้อขาย _ | S [ ผู้ซื้อ=buyer>they ] | V [ จะ=FUTURE ] ถูก=PASSIVE ริบ=forfeit:ริบ | O เงินมัดจำ=deposit | M โดยเด็ดขาด=irrevocably:โดยเด็ดขาด
      also: S2 V O M _ L2 S V2 P2 / L2 S2 V2 P2 _ O V M / O V M _ L2 S2 V2 P2 / L2 V2 P2 _ S2 V O M
      not: ในกรณีที่ ผู้ซื้อ ถอนตัว > ผู้ซื้อ ถอนตัว ในกรณีที่ @linker-first / ในกรณีที่ ถอนตัว ผู้ซื้อ @subject-before-verb / ในกรณีที่ ผู้ซื้อ เป็น ถอนตัว @word-not-needed(เป็น)
    story.1:
      say: L2 ก่อน=before | V2 ฝาก=leave-behind:ฝาก | O2 แมว=cat | R2 ไว้=DURATIVE กับ=with มีอา=mia _ | S คุณซิลวา=mr-silva | V ยื่น=hand-verb | O สัญญา=contract ฉบับ=CLASSIFIER ละเอียด=detailed | R ให้=give เธอ=she
    story.2:
      say: S แมว=cat | V มีสิทธิ=entitled ใช้=use | O โซฟา=sofa _ | L2 และ=and | S2 คุณ=you | V2 มีหน้าที่=obliged | V2b เสิร์ฟ=serve | O2 อาหารเช้า=breakfast | T2 ตอน=at:ตอน ตีห้า=five+oclock | X2 ครับ=POLITE
      clauses: 2=main
    story.3:
      say: L2 ในกรณีที่=in+case>if | S2 คุณ=you | V2 ไม่=not>fail-to ตื่น=wake-up _ | S แมว=cat | V จะ=FUTURE แสดง=express | O ความคับข้องใจ=grievance | M โดยไม่ชักช้า=without+delay | X ครับ=POLITE
    story.4:
      say: S มีอา=mia | V ปฏิบัติตาม=obey:ปฏิบัติตาม | M อย่างขยันขันแข็ง=diligently _ | L2 และ=and | T2 ตลอด=throughout>for ทั้ง=whole สัปดาห์=week | S2 เธอ=she | T2b ไม่เคย=never | C2 สาย=late | X2 เลย=EMPHASIS
      clauses: 2=main
    story.5:
      say: L2 เมื่อ=when-link | S2 คุณซิลวา=mr-silva | V2 กลับมา=return:กลับมา _ | S บรรดา=PLURAL ลูกค้า=client ที่=RELATIVE ประหลาดใจ=astonished | V ต่าง=all:ต่าง อ้อนวอน=beg | L3 ให้=let:ให้ | S3 เขา=he | V3 ต่อ=prolong:ต่อ | O3 สัญญา=contract
      clauses: 3=O
  questions:
    - สัญญากำหนดให้มีอาทำอะไร | เสิร์ฟอาหารเช้าตอนตีห้า | รดน้ำต้นไม้ในสวน | โทรหาทุกเย็น
    - ทำไมลูกค้าอยากให้ต่อสัญญา | ในที่สุดมีอาก็ตรงเวลา | มีอาลดราคาลง | พวกเขาชอบเล่นกับแมว

research:
  title: งานวิจัย
  patterns:
    to-what-extent:
      name: บอกว่าจริงมากน้อยเพียงใด
      shape:
        - S V ว่า S V มากน้อยเพียงใด
        - S C เท่าที่ V
      notes: extent-with(มากน้อยเพียงใด) extent-with(เท่าที่) question-word-in-place
    denying-an-inference:
      name: ปฏิเสธการด่วนสรุป
      shape: การที่ S V ไม่ได้ หมายความ ว่า S V
      notes: deny-inference-with(ไม่ได้หมายความว่า) action-as-noun-with(การที่)
  sentences:
    to-what-extent.1:
      say: S งานวิจัย=study-noun:งานวิจัย [ นี้=this ] | V ศึกษา=examine:ศึกษา | L2 ว่า=that-clause | S2 การอดนอน=lack-noun+sleep-noun | V2 กระทบ=affect | O2 [ ต่อ=to:ต่อ ] ความสามารถ=ability ทางสติปัญญา=cognitive | M2 [ มากน้อย=extent:มากน้อย ] เพียงใด=how-much:เพียงใด+QUESTION@extent-with(มากน้อยเพียงใด)
      clauses: 2=O
      not: มากน้อย เพียงใด > เพียงใด มากน้อย / มากน้อย ที่ไหน @fixed-expression(มากน้อยเพียงใด) / มากน้อย กี่ @word-for-this-sense(เพียงใด,กี่)
    to-what-extent.2:
      say: S เรา=we | T ยัง=yet | V ไม่=not ทราบ=know:ทราบ | L2 ว่า=that-clause | S2 เสียงรบกวน=noise:เสียงรบกวน | V2 ขัดขวาง=hinder | O2 การสื่อสาร=communication ระหว่าง=between วาฬ=whale | M2 มากน้อยเพียงใด=how-much+extent+QUESTION@extent-with(มากน้อยเพียงใด)
      clauses: 2=O
      also: S2 V2 O2 M2 _ S T V ~L2
      not: ทราบ ว่า > ทราบ ถ้า / ทราบ ซึ่ง @indirect-question-with(ว่า) / รู้จัก ว่า @word-for-this-sense(ทราบ,รู้จัก)
    to-what-extent.3:
      say: S สมมติฐาน=hypothesis | C มีประโยชน์=useful | L2 [ เพียง=only:เพียง ] เท่าที่=extent:เท่าที่@extent-with(เท่าที่) | V2 ทดสอบ=test-verb | V2b ได้=can | X@particle-last(เท่านั้น) [ เท่านั้น=only ]
      not: เท่าที่ ทดสอบ ได้ > ทดสอบ ได้ เท่าที่ @linker-first / เท่าไร ทดสอบ ได้ @word-for-this-sense(เท่าที่,เท่าไร) / เท่าที่ ได้ เป็น ทดสอบ @helper-after-verb
    to-what-extent.4:
      say: S ฉัน=i | V ประเมินต่ำเกินไป=underestimate | L2 ว่า=that-clause | S2 อคติ=preconception ของตัวเอง=own | V2 [ จะ=AUXILIARY ] บิดเบือน=skew | O2 ผล=result | V2b [ ได้=can ] | M2 [ มาก=much ] เพียงใด=how-much:เพียงใด+QUESTION>degree@extent-with(เพียงใด)
      clauses: 2=O
    to-what-extent.5:
      say: S ความแม่นยำ=accuracy:ความแม่นยำ [ ใน=in>of ] การพยากรณ์=forecast:การพยากรณ์ ของคุณ=your | V ขึ้นอยู่กับ=depend | O ข้อมูล=data ทางอุตุนิยมวิทยา=meteorological ในพื้นที่=local:ในพื้นที่ | M มากน้อยเพียงใด=how-much+extent+QUESTION@extent-with(มากน้อยเพียงใด) | X [ ครับ=POLITE ]
      also: ความแม่นยำของคุณในการพยากรณ์ขึ้นอยู่กับข้อมูลทางอุตุนิยมวิทยาในพื้นที่มากน้อยเพียงใดครับ
      not: มากน้อยเพียงใด ครับ > มากน้อยเพียงใด ไหม ครับ @word-not-needed(ไหม) / ครับ มากน้อยเพียงใด @courtesy-last / มากน้อยเพียงใด คะ @form-matches-speaker
    denying-an-inference.1:
      say: S สหสัมพันธ์=correlation ระหว่าง=between สองสิ่ง=two+thing | V ไม่ได้=not:ไม่ได้ หมายความ=mean@deny-inference-with(ไม่ได้หมายความว่า) | L2 ว่า=that-clause | S2 สิ่งหนึ่ง=one+thing | V2 ทำให้เกิด=cause | O2 อีกสิ่งหนึ่ง=other+thing
      clauses: 2=O
      not: ไม่ได้ หมายความ ว่า > ไม่มี หมายความ ว่า @word-for-this-sense(ไม่ได้,ไม่มี) / ไม่ได้ ความหมาย ว่า @word-for-this-sense(หมายความ,ความหมาย) / ไม่ได้ หมายความ ที่ @word-for-this-sense(ว่า,ที่)
    denying-an-inference.2:
      say: L2 การที่=NOMINALIZER>because@action-as-noun-with(การที่) | S2 อาจารย์=professor ผู้ทรงคุณวุฒิ=eminent | V2 สนับสนุน=support | O2 ทฤษฎี=theory [ หนึ่ง=one ] _ | V ไม่ได้=not:ไม่ได้ หมายความ=mean@deny-inference-with(ไม่ได้หมายความว่า) | L3 ว่า=that-clause | S3 [ มัน=it ] | C3 [ จะ=AUXILIARY ] ถูกต้อง=correct
      also:
        - S2 V2 O2 _ V L3 S3 C3 ~L2
      clauses: 2=S 3=O
      not: การที่ อาจารย์ > การ อาจารย์ @word-for-this-sense(การที่,การ) / ความ อาจารย์ @word-for-this-sense(การที่,ความ) / อาจารย์ การที่ @linker-first
    denying-an-inference.3:
      say: S การเปลี่ยนแปลง=change-noun [ นี้=this ] | C แทบ=almost:แทบ สังเกตไม่เห็น=imperceptible _ | L2 แต่=but | V2 ไม่ได้=not:ไม่ได้ แปลว่า=mean:แปลว่า>follow-logically@deny-inference-with(ไม่ได้แปลว่า) | S3 [ เรา=we ] | V3 [ จะ=AUXILIARY ] เพิกเฉย=ignore | V3b ได้=can | X2 [ นะคะ=POLITE ]
      also:
        - S C X2 _ L2 V2 S3 V3 V3b
      clauses: 2=main 3=O2
    denying-an-inference.4:
      say: S การ=NOMINALIZER พบ=find:พบ โบราณวัตถุ=artifact เหล่านี้=this:เหล่านี้ | P ที่นี่=here _ | V ไม่ได้=not:ไม่ได้ พิสูจน์=prove@deny-inference-with(ไม่ได้พิสูจน์ว่า) | L2 ว่า=that-clause | S2 [ มัน=they:มัน ] | V2 ทำขึ้น=make:ทำขึ้น | P2 ที่นี่=here
      also:
        - การพบโบราณวัตถุเหล่านี้ที่นี่พิสูจน์ไม่ได้ว่ามันทำขึ้นที่นี่
        - พบโบราณวัตถุเหล่านี้ที่นี่ไม่ได้พิสูจน์ว่ามันทำขึ้นที่นี่
        - พบโบราณวัตถุเหล่านี้ที่นี่พิสูจน์ไม่ได้ว่ามันทำขึ้นที่นี่
      clauses: 2=O
      not: ไม่ได้ พิสูจน์ ว่า > อย่า พิสูจน์ ว่า @word-for-this-sense(ไม่ได้,อย่า) / ไม่ได้ พิสูจน์ ซึ่ง @word-for-this-sense(ว่า,ซึ่ง) / ไม่ได้ ว่า พิสูจน์ @word-before-word(พิสูจน์,ว่า)
    denying-an-inference.5:
      say: S [ เรา=we>one-general ] | V ไม่อาจ=not+can สรุป=conclude@deny-inference-with(ไม่อาจสรุป) | M จาก=from หลักฐาน=evidence [ อัน=RELATIVE ] น้อยนิด=meager เช่นนี้=such | L2 ว่า=that-clause | S2 สารปรุงแต่ง=food-additive นี้=this | C2 ไม่มีพิษภัย=harmless
      clauses: 2=O
      also: M _ S V L2 S2 C2 / S V L2 S2 C2 _ M
    story.1:
      say: S นีน่า=nina | V กำลัง=PROGRESSIVE วัด=measure | L2 ว่า=that-clause | S2 สี=color | V2 มีอิทธิพลต่อ=influence-verb | O2 พฤติกรรม=behavior ของ=of ผึ้ง=bee | M2 มากน้อยเพียงใด=how-much+extent+QUESTION
      clauses: 2=O
    story.2:
      say: S ผล=result ที่=RELATIVE ได้=get | V ดู=seem:ดู | C ชัดแจ้ง=unequivocal _ | L2 เพราะ=because | S2 ผึ้ง=bee เกือบ=almost ทุก=every ตัว=CLASSIFIER | V2 บิน=fly | P2 ไปหา=to:ไปหา ดอกไม้=flower สีน้ำเงิน=blue ข้าง=next-to รั้ว=fence บ้าน=house ซาร่า=sara
    story.3:
      say: L2 การที่=NOMINALIZER>fact | S2 พวกมัน=they:พวกมัน | V2 รวมตัว=gather กัน=together:กัน | P2 ตรงนั้น=there:ตรงนั้น _ | V ไม่ได้=not:ไม่ได้ พิสูจน์=prove | L3 ว่า=that-clause | S3 มัน=they:มัน | V3 ชอบ=like>prefer | O3 สีน้ำเงิน=blue | M3 มากกว่า=more:มากกว่า>prefer | X นะ=SOFTENER
      clauses: 2=S 3=O
    story.4:
      say: V ปรากฏว่า=turn-out | S2 ลูกสาว=daughter ตัวน้อย=small:ตัวน้อย ของ=of ซาร่า=sara | M2@manner-before-verb แอบ=surreptitiously:แอบ | V2 เสิร์ฟ=serve | O2 น้ำเชื่อม=sugar+water | R2 ให้=give ผึ้ง=bee | T2 มาตลอด=always:มาตลอด
      clauses: 2=S
    story.5:
      say: S นีน่า=nina | V ทบทวน=revise | O ระเบียบวิธี=methodology วิจัย=research:วิจัย _ | L2 และ=and | V2 ขอบคุณ=thank | O2 เพื่อนร่วมงาน=colleague ที่=RELATIVE อายุน้อย=young ที่สุด=most | P2 ไว้=DURATIVE ใน=in บทความ=article ที่=RELATIVE ตีพิมพ์=publish
      clauses: 2=main
  questions:
    - ทำไมผึ้งถึงรวมตัวกันข้างรั้ว | มีเด็กเอาน้ำเชื่อมให้กิน | ผึ้งชอบดอกไม้สีน้ำเงินมากกว่า | ตรงนั้นไม่มีลม
    - นีน่าขอบคุณใครในบทความ | ลูกสาวของซาร่า | อาจารย์ของเธอ | คุณซิลวา

diplomacy:
  title: พูดอย่างนักการทูต
  patterns:
    softened-disagreement:
      name: แย้งอย่างนุ่มนวล
      shape:
        - ด้วยความเคารพ S เกรง ว่า S อาจ+V
        - S อาจ+V แต่ S V
      notes: soften-with(เกรงว่า) soften-with(อาจ) soften-with(ไม่แน่ใจว่า)
    tactful-refusal:
      name: ปฏิเสธอย่างถนอมน้ำใจ
      shape:
        - แม้ จะ+V แต่ S คง ต้อง ขอ V
        - น่าเสียดาย ที่ S ไม่อาจ+V
      notes: tactful-refusal-with(คงต้องขอ) tactful-refusal-with(น่าเสียดายที่)
  sentences:
    softened-disagreement.1:
      say: X@comment-first ด้วยความเคารพ=with-all-due-respect | Xb@polite-ending(นะคะ) [ นะคะ=POLITE ] _ | S [ ดิฉัน=i:ดิฉัน ] | V เกรง=fear-verb:เกรง>wonder@soften-with(เกรงว่า) | L2 ว่า=that-clause>whether | S2 กลยุทธ์=tactic นี้=this | V2 อาจ=may ส่งผลเสีย=counterproductive | M2 อยู่บ้าง=somewhat
      clauses: 2=O
      also:
        - X _ S V L2 S2 V2 M2 Xb / S V L2 S2 V2 M2 _ X Xb
        - S V L2 S2 V2 M2 Xb _ X
      not: เกรง ว่า > เกรง ถ้า @word-for-this-sense(ว่า,ถ้า) / เป็น เกรง ว่า @word-not-needed(เป็น) / ว่า เกรง @word-before-word(เกรง,ว่า)
    softened-disagreement.2:
      say: S [ ผม=i:ผม ] | V เข้าใจ=understand | O ความหงุดหงิด=frustration ของคุณ=your _ | L2 แต่=but | C2 ไม่=not แน่ใจ=certain@soften-with(ไม่แน่ใจว่า) | L3 ว่า=that-clause | S3 เขา=he | V3 ทำไป=act:ทำไป | M3 เพราะ=because-of ความมุ่งร้าย=malice | X3 [ หรือเปล่า=QUESTION ]
      clauses: 2=main 3=O2
      also: V O _ L2 S C2 L3 S3 V3 M3 X3
    softened-disagreement.3:
      say: S พี่=you:พี่@kin-term-as-pronoun(พี่) | V อาจ=may@soften-with(อาจ) [ จะ=AUXILIARY ] คิดถูก=right-person _ | L2 แต่=but | S2 น้ำเสียง=tone [ ที่=RELATIVE ] ประนีประนอม=conciliatory กว่านี้=than+this>more | V2 [ น่าจะ=likely ] ช่วย=help | O2 เรา=we | M2 [ ได้=can ] มากกว่า=more:มากกว่า | X2@tag-last ไม่ใช่เหรอ=not:ไม่ใช่+QUESTION
      clauses: 2=main
      also:
        - พี่อาจคิดถูก _ แต่น้ำเสียงที่ประนีประนอมกว่านี้จะช่วยเราได้มากกว่าไม่ใช่เหรอ
        - พี่อาจจะคิดถูก _ แต่น้ำเสียงที่ประนีประนอมกว่านี้น่าจะช่วยได้มากกว่าไม่ใช่เหรอ
    softened-disagreement.4:
      say: S เรา=we | V มอง=look>see | O เรื่อง=matter นี้=this | M ต่างออกไป=differently เล็กน้อย=slightly@soften-with(เล็กน้อย) | X [ ค่ะ=POLITE ] _ | L2 เพราะ=because | S2 การทำกำไร=profitability | V2 ไม่ใช่=not+be | C2 ข้อกังวล=concern เดียว=sole:เดียว ของเรา=our
      also: S V O M _ L2 S2 V2 C2 X / O S V M (X L2-S2-V2-C2)
      not: มอง เรื่อง นี้ ต่างออกไป เล็กน้อย > มอง เรื่อง นี้ เล็กน้อย ต่างออกไป @word-before-word(ต่างออกไป,เล็กน้อย) / ต่างออกไป เล็กน้อย มอง เรื่อง นี้ @manner-after-verb / มอง นี้ เรื่อง ต่างออกไป เล็กน้อย @word-after-noun(นี้)
    softened-disagreement.5:
      say: S ผม=i:ผม | V อาจ=may>perhaps@soften-with(อาจ) [ จะ=AUXILIARY ] เข้าใจผิด=mistaken _ | L2 แต่=but | S2 ตัวเลข=figure-number เหล่านี้=this:เหล่านี้ | V2 ดูเหมือน=seem | V2b [ จะ=AUXILIARY ] ไม่=not รองรับ=substantiate:รองรับ | O2 ข้อกล่าวอ้าง=claim-noun ของคุณ=your | X2 [ นะครับ=POLITE ]
      clauses: 2=main
      also:
        - S V _ L2 V2 S2 V2b O2 X2 / S V X2 _ L2 (S2 V2) V2b O2
        - ผมอาจเข้าใจผิด _ แต่ตัวเลขเหล่านี้ดูเหมือนจะไม่รองรับข้อกล่าวอ้างของคุณนะครับ
      not: ผม อาจ จะ เข้าใจผิด > อาจ ผม เข้าใจผิด @subject-before-verb / ผม จะ อาจ เข้าใจผิด @word-before-word(อาจ,จะ) / ผม อาจ เป็น เข้าใจผิด @word-not-needed(เป็น)
    tactful-refusal.1:
      say: L2 แม้=although:แม้ | V2 [ จะ=AUXILIARY ] ซาบซึ้ง=appreciate | O2 [ ใน=in ] ข้อเสนอ=proposition [ อัน=RELATIVE ] เอื้อเฟื้อ=generous:เอื้อเฟื้อ [ ของคุณ=your ] _ | L [ แต่=but ] | S ดิฉัน=i:ดิฉัน | V [ คง=probably>regret@tactful-refusal-with(คงต้องขอ) ] ต้อง=must [ ขอ=ask-request ] ปฏิเสธ=decline | X [ ค่ะ=POLITE ]
      also:
        - L2 S V2 O2 _ L V X / S V (X L2-V2-O2)
        - แม้ซาบซึ้งในข้อเสนออันเอื้อเฟื้อของคุณ _ แต่ดิฉันคงจะต้องขอปฏิเสธค่ะ
        - แม้ดิฉันซาบซึ้งในข้อเสนออันเอื้อเฟื้อของคุณ _ แต่คงจะต้องขอปฏิเสธค่ะ
        - ดิฉันซาบซึ้งในข้อเสนออันเอื้อเฟื้อของคุณ _ แต่คงต้องขอปฏิเสธค่ะ
        - ดิฉันซาบซึ้งในข้อเสนออันเอื้อเฟื้อของคุณค่ะ _ แต่คงต้องขอปฏิเสธ
        - L2 V2 O2 _ L V X ~S
      not: คง ต้อง ขอ ปฏิเสธ > ต้อง คง ขอ ปฏิเสธ @word-before-word(คง,ต้อง) / คง ขอ ต้อง ปฏิเสธ @word-before-word(ต้อง,ขอ) / คง ต้อง ถาม ปฏิเสธ @word-for-this-sense(ขอ,ถาม)
    tactful-refusal.2:
      say: S [ เรา=we ] | V [ ต้อง=must ] ขออภัย=regret:ขออภัย@tactful-refusal-with(ขออภัยที่) | L2 ที่=that-clause:ที่ | V2 ไม่=not สามารถ=able | V2b อุดหนุน=subsidize | O2 เทศกาล=festival ของท่าน=your:ของท่าน | T2 ในปีนี้=this+year | V2c [ ได้=can>able ] | X [ ค่ะ=POLITE ]
      also:
        - (S V L2 / V L2 S) (V2 V2b O2 (T2 V2c) / T2 V2 V2b O2 V2c) X / T2 S V L2 V2 V2b O2 V2c X
        - V L2 T2 S V2 V2b O2 V2c X
        - S V X L2 V2 V2b O2 T2 V2c
        - S V X L2 V2 V2b O2 V2c T2
        - S V X L2 T2 V2 V2b O2 V2c
        - V X L2 S V2 V2b O2 T2 V2c
        - V X L2 S V2 V2b O2 V2c T2
        - V X L2 T2 S V2 V2b O2 V2c
        - T2 V L2 S V2 V2b O2 V2c X
    tactful-refusal.3:
      say: S พี่=i:พี่@kin-term-as-pronoun(พี่) | C ซึ้งใจ=touched | L2 ที่=that-clause:ที่>by | S2 พวกเธอ=you-plural:พวกเธอ>your | V2 ไว้ใจ=trust>trust-noun _ | L3 แต่=but | V3 ขอ=ask-request>prefer@soften-with(ขอไม่…ดีกว่า) ไม่=not เป็น=be>act | C3 คนกลาง=intermediary | M3 [ ดีกว่า=good+than>prefer ]
      clauses: 3=main
      also:
        - C L2 S2 V2 _ L3 S V3 C3 M3
        - พี่ซึ้งใจที่พวกเธอไว้ใจ _ แต่ไม่ขอเป็นคนกลางดีกว่า
      not: ขอ ไม่ เป็น > ขอ เป็น ไม่ @negation-before-verb / ถาม ไม่ เป็น @word-for-this-sense(ขอ,ถาม) / ขอ ไม่ คือ @word-for-this-sense(เป็น,คือ)
    tactful-refusal.4:
      say: X@comment-first [ ใจจริง=really:ใจจริง ] | S [ ผม=i:ผม ] | V ยินดี=gladly:ยินดี | Vb ตรวจแก้=edit | O หนังสือรวมเรื่อง=anthology _ | L2 แต่=but | X2 น่าเสียดาย=unfortunately@tactful-refusal-with(น่าเสียดายที่) [ ที่=that-clause:ที่ ] | S2 ตารางงาน=schedule | C2 เต็ม=full | X2b [ แล้ว=already ]
      clauses: 2=main
      also: X V Vb O _ L2 X2 S2 S C2 X2b / S X V Vb O _ L2 X2 S2 C2 X2b
    tactful-refusal.5:
      say: L2 แม้=although:แม้ | S2 [ เรา=we ] | V2 [ จะ=AUXILIARY ] ไม่=not ขัดข้อง=averse:ขัดข้อง | M2 ที่จะ=LINKER>to ร่วมงานกัน=collaboration:ร่วมงานกัน ในอนาคต=future-adj _ | L [ แต่=but ] | X น่าเสียดาย=unfortunately@tactful-refusal-with(น่าเสียดายที่) ที่=that-clause:ที่ | S [ เรา=we ] | V ไม่อาจ=not+can ยอมรับ=accept | O เงื่อนไข=terms เหล่านี้=this:เหล่านี้
      also:
        - X S V O _ L2 S2 V2 M2
        - เราไม่ขัดข้องที่จะร่วมงานกันในอนาคต _ แต่น่าเสียดายที่เราไม่อาจยอมรับเงื่อนไขเหล่านี้
      not: ที่ เรา ไม่อาจ ยอมรับ > ซึ่ง เรา ไม่อาจ ยอมรับ @word-for-this-sense(ที่,ซึ่ง) / ที่ เรา ยอมรับ ไม่อาจ @helper-before-verb / ที่ ไม่อาจ เรา ยอมรับ @subject-before-verb
    story.1:
      say: S โอมาร์=omar | L2 ผู้=RELATIVE | V2 ถือว่า=consider-regard | O2 ตัวเอง=self | C2 เป็น=be มือกีตาร์=guitar:มือกีตาร์ ชั้นครู=virtuoso:ชั้นครู _ | V เสนอ=offer | Vb จะ=FUTURE มา=come เล่น=play-music | P ที่=at>in ร้านอาหาร=restaurant ของ=of ทอม=tom | T ทุก=every คืน=night>evening
      clauses: 2=in-S
    story.2:
      say: L2 ถึง=although:ถึง | S2 ผม=i:ผม | V2 จะ=AUXILIARY เห็นคุณค่า=value-verb | O2 ข้อเสนอ=offer-noun ของพี่=your:ของพี่@kin-term-as-pronoun(พี่) _ | L แต่=but | S ผม=i:ผม | V คง=probably พราก=deprive:พราก | O พี่=you:พี่>companionship | P มา=DIRECTIONAL จาก=from ครอบครัว=family | Vb ไม่ลง=not+can | X หรอก=SOFTENER
    story.3:
      say: S เธอ=you:เธอ | C ช่าง=EMPHASIS มีน้ำใจ=thoughtful _ | L2 แต่=but | S2 เธอ=you:เธอ | V2 อาจ=may>perhaps ประเมิน=estimate>overestimate | O2 การเสียสละ=sacrifice ของเรา=our | M2 สูง=high>overestimate ไป=too:ไป | M2b สักหน่อย=slightly:สักหน่อย | X2 นะ=SOFTENER
      clauses: 2=main
    story.4:
      say: T ในที่สุด=finally | S ทอม=tom | L ก็=LINKER | V สารภาพ=confess | L2 ว่า=that-clause | S2 เพลง=song เศร้าสร้อย=melancholy ของ=of โอมาร์=omar | V2 เคย=ever>once ทำให้=CAUSATIVE | S3 ลูกค้า=customer สอง=two คน=CLASSIFIER | V3 ร้องไห้=cry
      clauses: 2=O 3=O2
    story.5:
      say: T ทุกวันนี้=now:ทุกวันนี้ | S โอมาร์=omar | V เล่น=play-music | Tb เฉพาะ=only:เฉพาะ ตอน=at:ตอน ปิดร้าน=closing-time:ปิดร้าน _ | L2 และ=and | S2 แขก=guest | L2b ก็=LINKER | V2 แยกย้าย=disperse | T2@time-after-verb ภายใน=within ไม่กี่=few นาที=minute
      clauses: 2=main
  questions:
    - ทำไมตอนแรกทอมถึงปฏิเสธ | เพลงของโอมาร์เคยทำให้ลูกค้าร้องไห้ | โอมาร์เรียกค่าจ้างสูงเกินไป | ร้านเล็กเกินไป
    - ทุกวันนี้โอมาร์เล่นตอนไหน | ตอนปิดร้าน | ตอนมื้อกลางวัน | เฉพาะในงานวันเกิด

literature:
  title: วรรณกรรม
  patterns:
    setting-a-scene:
      name: บรรยายฉาก
      shape:
        - ณ+P S V อยู่
        - P มี O V อยู่
      notes: place-first literary-form(ณ) lasting-state(อยู่)
    foreshadowing:
      name: บอกเป็นนัยถึงสิ่งที่จะเกิด
      shape:
        - S หา รู้ ไม่ ว่า S จะ+V
        - T S จะ+V
      notes: foreshadow-with(จะ) negation-around-verb(หา,ไม่) literary-form(หารู้ไม่)
  sentences:
    setting-a-scene.1:
      say: S ทะเลสาบ=lake | V ทอประกาย=shimmer:ทอประกาย@literary-form(ทอประกาย) | P ใต้=under>in แสงจันทร์=moonlight _ | L2 [ และ=and ] | S2 เสียงระฆัง=noise+bell จากแดนไกล=distant:จากแดนไกล | V2 ก้อง=echo-verb | P2 ไปทั่ว=through:ไปทั่ว หุบเขา=valley
      clauses: 2=main
      also: P S V _ L2 S2 V2 P2 / S2 V2 P2 _ L2 S V P
    setting-a-scene.2:
      say: P ณ=at:ณ@literary-form(ณ) _ ท้าย=end:ท้าย สวนผลไม้=orchard _ | V มี=exist>stand | O บ้าน=house เรียบขรึม=austere | Vb ตั้งอยู่=stand:ตั้งอยู่ | M พร้อม=with:พร้อม บันได=staircase ไม้=wooden ง่อนแง่น=rickety
      also:
        - P _ V O M Vb / V O M Vb _ P / V O Vb _ P M
        - P _ V O M / V O M _ P ~Vb
        - O M Vb _ P / P _ O (M Vb) ~V
        - ท้ายสวนผลไม้มีบ้านเรียบขรึมตั้งอยู่พร้อมบันไดไม้ง่อนแง่น
        - ท้ายสวนผลไม้มีบ้านเรียบขรึมพร้อมบันไดไม้ง่อนแง่นตั้งอยู่
        - ท้ายสวนผลไม้มีบ้านเรียบขรึมพร้อมบันไดไม้ง่อนแง่น
        - มีบ้านเรียบขรึมพร้อมบันไดไม้ง่อนแง่นตั้งอยู่ท้ายสวนผลไม้
        - บ้านเรียบขรึมพร้อมบันไดไม้ง่อนแง่นตั้งอยู่ท้ายสวนผลไม้
      not: ณ ท้าย สวนผลไม้ > ท้าย สวนผลไม้ _ ณ @word-before-noun(ณ) / สวนผลไม้ _ ณ _ ท้าย @word-before-noun(ท้าย) / นะ ท้าย สวนผลไม้ @word-for-this-sense(ณ,นะ)
    setting-a-scene.3:
      say: P ภายนอก=outside-adv:ภายนอก@place-first | S ลมพายุ=gale | V พัดกระหน่ำ=blow:พัดกระหน่ำ _ | L2 ขณะที่=while | P2 ภายใน=inside-adv:ภายใน | S2 [ เหล่า=PLURAL@literary-form(เหล่า) ] นักเดินทาง=traveler | V2 เบียดกัน=huddle | P2b รอบ=around เปลวเทียน=candle:เปลวเทียน วูบไหว=flicker
      clauses: 2=main
      also: (P S V / S (P V)) _ L2 (P2 S2 V2 P2b / S2 P2 V2 P2b / S2 V2 P2b P2) / L2 P S V _ P2 S2 V2 P2b
    setting-a-scene.4:
      say: P [ สูงขึ้นไป=high:สูงขึ้นไป ] เหนือ=over เมือง=town [ อัน=RELATIVE@literary-form(อัน) ] หลับใหล=sleep:หลับใหล _ | S นกฮูก=owl เดียวดาย=solitary:เดียวดาย | V เกาะ=perch [ อยู่=DURATIVE@lasting-state(อยู่) ] | Pb บน=on ระเบียง=balcony เหล็ก=iron ลายวิจิตร=ornate:ลายวิจิตร
      also:
        - S V Pb _ P
        - S V P Pb
      not: เมือง อัน หลับใหล > หลับใหล เมือง / อัน หลับใหล เมือง @adjective-after-noun / เมือง ว่า หลับใหล @modifier-linker(อัน)
    setting-a-scene.5:
      say: S น้ำทะเล=tide:น้ำทะเล | V [ กำลัง=PROGRESSIVE ] ลดลง=ebb _ | L2 [ และ=and ] | S2 ท่าเรือ=harbor [ อัน=RELATIVE@literary-form(อัน) ] ว่างเปล่า=empty | V2 อวลกลิ่น=smell:อวลกลิ่น | O2 เกลือ=salt
      clauses: 2=main
      also: S2 V2 O2 _ L2 S V
      not: ท่าเรือ อัน ว่างเปล่า > ว่างเปล่า ท่าเรือ / อัน ว่างเปล่า ท่าเรือ @adjective-after-noun / ท่าเรือ ของ ว่างเปล่า @modifier-linker(อัน)
    foreshadowing.1:
      say: S เธอ=she | V หา=NEGATIVE+PART@negation-around-verb(หา,ไม่) รู้=know ไม่=not | L2 ว่า=that-clause | S2 เรื่องเล็กน้อย=trifle นี้=this | V2 จะ=FUTURE@foreshadow-with(จะ) เปลี่ยน=change | O2 [ ทิศทาง=course-direction ] ชีวิต=life [ ของเธอ=her ]
      clauses: 2=O
      also: เธอไม่รู้ว่าเรื่องเล็กน้อยนี้จะเปลี่ยนทิศทางชีวิตของเธอ
      not: หา รู้ ไม่ > ไม่ หา รู้ / หา ไม่ รู้ / รู้ ไม่ @negation-around-verb(หา,ไม่)
    foreshadowing.2:
      say: T หลาย=many ปี=year ต่อมา=later _ | S เขา=he | V จะ=FUTURE@foreshadow-with(จะ) หวนนึกถึง=remember:หวนนึกถึง | O รอยยิ้ม=smile-noun ปริศนา=inscrutable:ปริศนา ของเธอ=her _ | L2 และ=and | V2 เข้าใจ=understand | O2 ความหมาย=meaning [ ของมัน=its ] | T2 ในที่สุด=finally
      clauses: 2=main
      also:
        - T _ S V O _ L2 T2 V2 O2
        - S V O T _ L2 V2 O2 T2
        - หลายปีต่อมา _ เขาหวนนึกถึงรอยยิ้มปริศนาของเธอ _ และจะเข้าใจความหมายของมันในที่สุด
        - หลายปีต่อมา _ เขาหวนนึกถึงรอยยิ้มปริศนาของเธอ _ และในที่สุดจะเข้าใจความหมายของมัน
      not: เขา จะ หวนนึกถึง > จะ เขา หวนนึกถึง / เขา หวนนึกถึง จะ @marker-before-verb(จะ) / เขา จะ เป็น หวนนึกถึง @word-not-needed(เป็น)
    foreshadowing.3:
      say: T ตอนนั้น=at-that-time | A@topic-before-comment พวกเรา=we:พวกเรา | S ไม่มีใคร=nobody | V เฉลียวใจ=suspect:เฉลียวใจ | L2 ว่า=that-clause | S2 ฝน=rain พรำ=gentle:พรำ | V2 [ จะ=FUTURE@foreshadow-with(จะ) ] เป็นสัญญาณ=herald | O2 [ ของ=of ] น้ำท่วม=flood [ ครั้งใหญ่=big:ครั้งใหญ่ ] แห่ง=of:แห่ง ศตวรรษ=century
      clauses: 2=O
      also: A (T S-V) L2 S2 V2 O2
    foreshadowing.4:
      say: S นั่น=that:นั่น>it | V [ จะ=FUTURE@foreshadow-with(จะ) ] เป็น=be | C ฤดูร้อน=summer สุดท้าย=last | L2 ที่=RELATIVE | S2 พวกเธอ=they:พวกเธอ>their | V2 [ ได้=get ] อยู่ด้วยกัน=stay+together _ | T ก่อน=before [ เกิด=happen:เกิด ] รอยร้าว=rift ระหว่าง=between ครอบครัว=family
      clauses: 2=in-C
      also:
        - T _ S V C L2 S2 V2
        - นั่นเป็นฤดูร้อนสุดท้ายที่พวกเธอจะได้อยู่ด้วยกันก่อนเกิดรอยร้าวระหว่างครอบครัว
        - นั่นเป็นฤดูร้อนสุดท้ายที่พวกเธอได้อยู่ด้วยกันก่อนจะเกิดรอยร้าวระหว่างครอบครัว
    foreshadowing.5:
      say: T ในที่สุด=eventually | S กาลเวลา=time:กาลเวลา | V จะ=FUTURE@foreshadow-with(จะ) พิสูจน์=prove>vindicate | L2 ว่า=that-clause | S2 ฉัน=i | V2 คิดถูก=right-person>vindicate _ | L3 ทว่า=but:ทว่า@literary-form(ทว่า) | T3 ค่ำ=evening:ค่ำ วัน=day นั้น=that | S3 คำเตือน=warning ของฉัน=my | V3 [ กลับ=CONTRAST ] ถูก=PASSIVE>receive เย้ยหยัน=derision:เย้ยหยัน
      clauses: 2=O 3=main
      also:
        - (T S-V-L2-S2-V2) _ L3 (T3 S3 V3 / S3 (T3 V3))
        - S V T L2 S2 V2 _ L3 (T3 S3 V3 / S3 (T3 V3))
        - S T V L2 S2 V2 _ L3 T3 S3 V3
      not: กาลเวลา จะ พิสูจน์ > จะ กาลเวลา พิสูจน์ / กาลเวลา พิสูจน์ จะ @marker-before-verb(จะ) / ครั้ง จะ พิสูจน์ @word-for-this-sense(กาลเวลา,ครั้ง)
    story.1:
      say: S หมอก=fog | V ปกคลุม=lie:ปกคลุม | P เหนือ=over แม่น้ำ=river _ | S2 ร่าง=figure-person อัน=RELATIVE อ้างว้าง=forlorn | V2 นั่ง=sit | V2b รอ=wait | O2 รถเมล์=bus เที่ยว=CLASSIFIER สุดท้าย=last
      clauses: 2=main
    story.2:
      say: S เขา=he>it | V คือ=be:คือ | C ลีโอ=leo _ | L2 ผู้=RELATIVE | V2 กำลัง=PROGRESSIVE ครุ่นคิด=brood | O2 ถึง=about:ถึง นิยาย=novel | L3 ที่=RELATIVE | S3 สำนักพิมพ์=publisher เก้า=nine แห่ง=CLASSIFIER | V3 ปฏิเสธ=reject | X3 ไปแล้ว=already:ไปแล้ว
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S เขา=he | V ทิ้ง=leave-behind:ทิ้ง | O ต้นฉบับ=manuscript | P ไว้=DURATIVE บน=on ม้านั่ง=bench _ | L2 โดย=with:โดย | V2 หารู้ไม่=not+know | L3 ว่า=that-clause | S3 มัน=it | V3 จะ=FUTURE หวนกลับมา=return:หวนกลับมา | T3 ภายใน=within หนึ่ง=one สัปดาห์=week
      clauses: 3=O2
    story.4:
      say: S คนขับ=driver รถเมล์=bus | V พบ=find:พบ | O ต้นฉบับ=manuscript>it นั้น=that _ | V2 อ่าน=read จบ=finish:จบ | T2 ใน=in ชั่วข้ามคืน=overnight _ | L3 แล้ว=then:แล้ว>and | V3 ส่งต่อ=hand-verb:ส่งต่อ | R3 ให้=give>to ลูกสาว=daughter ซึ่ง=RELATIVE เป็น=be บรรณาธิการ=editor
      clauses: 2=main 3=main
    story.5:
      say: S มัน=it | V กลับมา=return:กลับมา | M พร้อม=with:พร้อม สัญญา=contract _ และ=and โน้ต=note จาก=from คนขับ=driver | L2 ที่=RELATIVE | V2 เรียกร้อง=demand | O2 ภาคต่อ=sequel
      clauses: 2=in-M
  questions:
    - ลีโอทิ้งต้นฉบับไว้ที่ไหน | บนม้านั่ง | บนรถเมล์ | ในห้องสมุด
    - บรรณาธิการคนนั้นเป็นใคร | ลูกสาวของคนขับ | ภรรยาของคนขับ | เพื่อนของมีอา

layers:
  title: ความซ้อนความ
  patterns:
    nested-clauses:
      name: ซ้อนความคิดหนึ่งไว้ในอีกความคิด
      shape: S V ว่า S ที่ V … V O
      notes: nested-clauses that-clause-with(ว่า) relative-with(ที่)
    the-aside:
      name: แทรกข้อสังเกต
      shape:
        - S นั้น ต้องบอกว่า V
        - อย่างที่ S V S V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S [ ฉัน=i ] | V สงสัย=suspect | L2 ว่า=that-clause@nested-clauses | S2 ผู้ชาย=man | L3 ที่=RELATIVE | V3 ขาย=sell | O3 นาฬิกา=clock เก่าแก่=antique เรือนนี้=CLASSIFIER+this:นี้ | R3 ให้=give เรา=we _ | V2 กุ=fabricate | O2 เรื่อง=story ที่มา=origin [ ของมัน=its ] | V2b [ ขึ้น=DIRECTIONAL>fabricate ] | M2 ทั้งหมด=whole:ทั้งหมด
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 L3 V3 O3 R3 _ V2 O2 M2 V2b
        - ฉันสงสัยว่าผู้ชายที่ขายนาฬิกาเก่าแก่เรือนนี้ให้เรา _ กุเรื่องที่มาทั้งหมดของมันขึ้น
      not: ว่า ผู้ชาย ที่ > ที่ ผู้ชาย ว่า @that-clause-with(ว่า) / ว่า ผู้ชาย ใคร @word-for-this-sense(ที่,ใคร) / ผู้ชาย ที่ ว่า @linker-first
    nested-clauses.2:
      say: S ภัณฑารักษ์=curator | V ยอมรับ=admit | L2 ว่า=that-clause@nested-clauses | S2 แจกัน=vase | L3 ที่=RELATIVE | S3 พิพิธภัณฑ์=museum | V3 ซื้อ=buy [ มา=DIRECTIONAL ] | V2 เป็น=be | C2 ของเลียนแบบ=copy-imitation
      clauses: 2=O 3=in-S2
      not: ว่า แจกัน ที่ > ที่ แจกัน ว่า @that-clause-with(ว่า) / ว่า ที่ แจกัน @relative-after-noun / ว่า แจกัน อะไร @word-for-this-sense(ที่,อะไร)
    nested-clauses.3:
      say: S [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | V รู้=know | X ไหม=QUESTION | L2 ว่า=that-clause@nested-clauses | S2 คนขับ=driver รถบรรทุก=truck | L3 ที่=RELATIVE | V3 ชนกัน=collide+each-other | T3 เมื่อวาน=yesterday | T2 ยัง=still | V2 อยู่=be:อยู่ | P2 โรงพยาบาล=hospital | X2 หรือเปล่า=QUESTION>whether
      clauses: 2=O 3=in-S2
      also:
        - S V X2 L2 S2 L3 V3 T3 T2 V2 P2 X
        - พี่รู้ไหมว่าคนขับที่รถบรรทุกชนกันเมื่อวานยังอยู่โรงพยาบาลหรือเปล่า
        - S2 L3 V3 T3 T2 V2 P2 X2 _ S V X ~L2
        - S V L2 S2 L3 V3 T3 T2 V2 P2 X2 ~X
        - S V X L2 S2 L3 T3 V3 T2 V2 P2 X2
        - S V L2 S2 L3 V3 T3 T2 V2 P2 X ~X2
    nested-clauses.4:
      say: S [ ผม=i:ผม ] | C ดีใจ=glad | L2 ที่=that-clause:ที่@nested-clauses | S2 บท=chapter | L3 ซึ่ง=RELATIVE | S3 บรรณาธิการ=editor | V3 เห็นว่า=consider-regard:เห็นว่า | C3 เกินจำเป็น=superfluous _ | V2 กลายเป็น=become | C2 บทโปรด=chapter+favorite ของ=of ผู้อ่าน=reader
      also:
        - ผมดีใจที่บทซึ่งบรรณาธิการเห็นว่าเกินจำเป็นกลายเป็นบทโปรดผู้อ่าน
      clauses: 3=in-S2
    nested-clauses.5:
      say: S แพทย์=doctor:แพทย์ | V เตือน=warn | L2 ว่า=that-clause@nested-clauses | S2 คน=people:คน | L3 [ ที่=RELATIVE ] | V3 นอน=sleep | M3 น้อย=little-amount เกินไป=too | V2 มีแนวโน้ม=prone | V2b [ จะ=AUXILIARY ] ติดเชื้อ=infection:ติดเชื้อ | M2 ง่ายกว่า=easy+more
      clauses: 2=O 3=in-S2
      not: ว่า คน ที่ > ที่ คน ว่า @that-clause-with(ว่า) / ว่า คน ใคร @word-for-this-sense(ที่,ใคร) / ของ คน ที่ @word-for-this-sense(ว่า,ของ)
      also:
        - แพทย์เตือนว่าใครที่นอนน้อยเกินไปมีแนวโน้มจะติดเชื้อง่ายกว่า
        - แพทย์เตือนว่าคนที่นอนน้อยเกินไปจะมีแนวโน้มติดเชื้อง่ายกว่า
    the-aside.1:
      say: S การตัดสินใจ=decision ครั้งนี้=this+time-occasion _ | X@aside-after-phrase ต้อง=must บอก=say ว่า=that-clause | C รีบร้อน=quickly:รีบร้อน เกินไป=too _ | L2 และ=and | V2 ปราศจาก=without:ปราศจาก | O2 การปรึกษาหารือ=consultation [ ใดๆ=any ]
      clauses: 2=main
      also: (X S) (C L2 V2 O2 / V2 O2 L2 C)
      not: ต้อง บอก ว่า > ต้อง ถูก บอก ว่า @word-not-needed(ถูก) / บอก ต้อง ว่า @helper-before-verb / ต้อง บอก ที่ @word-for-this-sense(ว่า,ที่)
    the-aside.2:
      say: S พี่ชาย=older-brother [ ของฉัน=my ] _ | L2 ซึ่ง=RELATIVE@extra-information | X2 จะว่าไป=incidentally:จะว่าไป | V2 [ ก็=LINKER ] ชิงชัง=abhor | O2 สุนทรพจน์=speech ยืดยาว=long:ยืดยาว _ | V [ กลับ=CONTRAST ] พูด=speak | T เกือบ=almost สอง=two ชั่วโมง=hour
      clauses: 2=in-S
      also: X2 _ S L2 V2 O2 _ V T
    the-aside.3:
      say: L2 อย่างที่=as:อย่างที่@extra-information | S2 คุณ=you | X2 คง=probably | V2 จำได้=remember:จำได้ _ | S ถนน=road บนเขา=mountain:บนเขา | V ขึ้นชื่อว่า=notoriously | C อันตราย=treacherous:อันตราย | T ใน=in ฤดูหนาว=winter | X [ นะครับ=POLITE ]
      also:
        - (L2-S2-X2-V2 S) (V-C T) X / L2 S2 X2 V2 _ T S V C X / (S-V-C T) _ L2 S2 X2 V2 X / L2 S2 X2 V2 X _ (S-V-C T)
        - L2 S2 X2 V2 X _ T S V C
        - S V C T X _ L2 S2 X2 V2
        - T S V C X _ L2 S2 X2 V2
      not: อย่างที่ คุณ คง จำได้ > คุณ คง อย่างที่ จำได้ @linker-first / อย่างที่ คง คุณ จำได้ @subject-first / อย่างที่ คุณ จำได้ คง @adverb-before-verb
    the-aside.4:
      say: S เธอ=she>her | V เหมือน=like-similar>resemblance | O แม่=mother | M จน=until:จน>really น่าพิศวง=uncanny _ | X2@comment-first [ นี่=this:นี่@extra-information ] | S2 [ ผม=i:ผม ] | V2 ไม่ได้=not:ไม่ได้ พูดเกินจริง=exaggerate | X2b [ เลยนะ=EMPHASIS ]
      clauses: 2=main
      also: X2 S2 V2 X2b _ S V O M / S V O _ X2 S2 V2 X2b _ M
    the-aside.5:
      say: S วิธี=method ของเรา=our _ | L2 ถ้า=if@extra-information | V2 [ จะ=AUXILIARY ] เรียก=call-name | C2 ว่า=QUOTATIVE วิธี=method | V2b ได้=can _ | T ตอนแรก=at-first | C ค่อนข้าง=rather สะเปะสะปะ=haphazard
      also:
        - (S L2-V2-(C2 V2b)) _ (T C) / T S (L2-V2-(C2 V2b) C) / S (T C) _ L2 V2 (C2 V2b)
        - S T _ L2 V2 (C2 V2b) _ C
        - วิธีของเราถ้าเรียกว่าวิธีได้ _ ตอนแรกจะค่อนข้างสะเปะสะปะ
      not: ถ้า จะ เรียก ว่า > จะ เรียก ถ้า ว่า @linker-first / ถ้า จะ โทร ว่า @word-for-this-sense(เรียก,โทร) / ถ้า หนึ่ง เรียก ว่า @word-not-needed(หนึ่ง)
    story.1:
      say: S ลีโอ=leo | V กลัว=fear-verb | L2 ว่า=that-clause | S2 เพื่อนๆ=friend+PLURAL _ | L3 ที่=RELATIVE | V3 เป็น=be แรงบันดาลใจ=inspire:แรงบันดาลใจ | R3 ให้=give ตัวละคร=character-story ของเขา=his _ | V2 จะ=FUTURE ขุ่นเคือง=resent | O2 กับ=with ภาพ=portrait:ภาพ ของตัวเอง=own>their ในเรื่อง=in+story
      clauses: 2=O 3=in-S2
    story.2:
      say: S นิยาย=novel เล่ม=CLASSIFIER นี้=this _ | X@aside-after-phrase ต้อง=must ยอมรับ=admit ว่า=that-clause | V บรรยาย=describe | O นิสัยเฉพาะตัว=idiosyncrasy ทุกอย่าง=everything>all ของพวกเขา=their | M ไว้=DURATIVE อย่างละเอียด=in-detail
    story.3:
      say: S เขา=he>his | C ถึงกับ=even:ถึงกับ ตกตะลึง=aghast>consternation | L2 เมื่อ=when-link | S2 คุณโนวัก=ms-novak _ | S2b@aside-after-phrase ต้นแบบ=model-original ของ=of ราชินี=queen ผู้=RELATIVE เย่อหยิ่ง=haughty:เย่อหยิ่ง _ | V2 ขอ=ask-request พบ=meet>see | O2 เขา=he
    story.4:
      say: S ฉัน=i | V คิด=think | L2 ว่า=that-clause | S2 ราชินี=queen | L3 ที่=RELATIVE | S3 ใครๆ=everyone:ใครๆ _ | V3 หาว่า=call-name:หาว่า | C3 เอาใจยาก=difficult:เอาใจยาก _ | V2 เป็น=be | C2 ตัวละคร=character-story เดียว=sole:เดียว ของคุณ=your ที่=RELATIVE มีเหตุผล=sensible | X ค่ะ=POLITE
      clauses: 2=O 3=in-S2
    story.5:
      say: T จากนั้น=then | S เธอ=she | L ก็=LINKER | V ยื่น=hand-verb | O รายการ=list คำสะกดผิด=spelling+mistake สี่สิบ=forty แห่ง=CLASSIFIER | R ให้=give เขา=he _ | M โดยไม่มี=without คำตำหนิ=reproach สัก=even:สัก คำ=word
  questions:
    - คุณโนวักคิดว่าราชินีเป็นอย่างไร | มีเหตุผล | โหดร้าย | น่าเบื่อ
    - เธอยื่นอะไรให้ลีโอ | รายการคำสะกดผิด | จดหมายจากทนายของเธอ | หนังสือให้เขาเซ็น

near-misses:
  title: เฉียดฉิว
  patterns:
    deciding-factor:
      name: บอกสิ่งที่เป็นตัวตัดสินผล
      shape:
        - หาก ไม่ได้ O S คง+V ไปแล้ว
        - ถ้า ไม่ใช่เพราะ M S คง+V
        - ถ้า ไม่ติดว่า S V S คง+V
      notes: were-it-not-with(หากไม่ได้) were-it-not-with(ถ้าไม่ติดว่า) unreal-result-with(คง)
    on-the-verge:
      name: จวนเจียนจะเกิดขึ้น
      shape:
        - S จวนจะ+V อยู่แล้ว
        - S แทบจะ+V
      notes: on-the-verge-with(จวนจะ) nearly-with(แทบจะ) helper-before-verb
  sentences:
    deciding-factor.1:
      say: L2 หาก=if:หาก@were-it-not-with(หากไม่ได้) | V2 ไม่=not ได้=get | O2 เงินอุดหนุน=subsidy ประจำปี=annual _ | S โรงละคร=theater | V คง=probably+CONDITIONAL ปิดตัว=close:ปิดตัว [ ไป=DIRECTIONAL ] | T นานแล้ว=long-ago:นานแล้ว
      also:
        - S V T _ L2 V2 O2 / (S L2) V2 O2 _ V T
        - L2 S V2 O2 _ V T
      not: หาก ไม่ ได้ > ไม่ หาก ได้ @linker-first / หาก ได้ ไม่ @negation-before-verb / เป็น ไม่ สำหรับ @were-it-not-with(หากไม่ได้)
    deciding-factor.2:
      say: L2 ถ้า=if@were-it-not-with(ถ้าไม่ได้) | V2 ไม่=not ได้=get | O2 คำปรึกษา=counsel [ อัน=RELATIVE ] ชาญฉลาด=wise:ชาญฉลาด ของคุณ=your _ | S [ ฉัน=i ] | V คง=probably+CONDITIONAL เซ็น=sign | O สัญญา=contract นั้น=that | X [ ไปแล้ว=already:ไปแล้ว ] | Xb [ ค่ะ=POLITE ]
      also:
        - S V O X (Xb L2-V2-O2) / L2 S V2 O2 _ V O X Xb
        - V O X Xb _ L2 S V2 O2
    deciding-factor.3:
      say: L2 ถ้า=if ไม่ติดว่า=not+hinder@were-it-not-with(ถ้าไม่ติดว่า) | V2 ต้อง=must [ ทน=suffer:ทน>drudgery ] ล้าง=wash | O2 จาน=dishes | T2 ทุกวัน=daily:ทุกวัน _ | S งาน=job ของผม=my:ของผม | L [ ก็=then:ก็ ] | C คง=probably+CONDITIONAL สมบูรณ์แบบ=perfect
      also:
        - S L C _ L2 V2 O2 T2 / S _ L2 V2 O2 T2 _ L C
        - L2 T2 V2 O2 _ S L C
        - S L C _ L2 T2 V2 O2
      not: ถ้า ไม่ติดว่า > ไม่ติดว่า ถ้า @word-before-word(ถ้า,ไม่ติดว่า) / ถ้า ไม่ติดว่า สำหรับ @word-not-needed(สำหรับ) / เป็น ไม่ติดว่า @were-it-not-with(ถ้าไม่ติดว่า)
    deciding-factor.4:
      say: L2 หาก=if:หาก | V2 ไม่ใช่=not+be>without@were-it-not-with(หากไม่ใช่เพราะ) | M2 เพราะ=because-of ความคล่องแคล่ว=agility [ อัน=RELATIVE ] โดดเด่น=remarkable ของ=of ผู้รักษาประตู=goalkeeper _ | S เรา=we | V คง=probably+CONDITIONAL แพ้=lose-game | O รอบชิงชนะเลิศ=final-match | X [ ไปแล้ว=already:ไปแล้ว ]
      also: S V O X _ L2 V2 M2
      not: หาก ไม่ใช่ เพราะ > หาก ไม่ใช่ สำหรับ @word-for-this-sense(เพราะ,สำหรับ) / ไม่ใช่ หาก เพราะ @linker-first / แต่ สำหรับ @were-it-not-with(หากไม่ใช่เพราะ)
    deciding-factor.5:
      say: L2 ถ้า=if ไม่ติดว่า=not+hinder@were-it-not-with(ถ้าไม่ติดว่า) | S2 [ เขา=he>his ] | C2 ขี้อาย=timid>timidity _ | S ทุกคน=everyone | V คง=probably+CONDITIONAL รู้=know | O [ ถึง=about:ถึง ] ความถนัด=aptitude ด้าน=for:ด้าน ดนตรี=music ของเขา=his
      also: S V O _ L2 S2 C2
    on-the-verge.1:
      say: S บริษัท=company | V จวน=verge:จวน@on-the-verge-with(จวนจะ) [ จะ=FUTURE ] ล้มละลาย=collapse-noun:ล้มละลาย | X [ อยู่แล้ว=already:อยู่แล้ว ] _ | L2 ตอนที่=when-link:ตอนที่ | S2 ผู้ใจบุญ=philanthropist | V2 [ มา=come ] ชำระ=pay:ชำระ | O2 หนี้=debt | R2 [ ให้=give>its ]
      also:
        - L2 S2 V2 O2 R2 _ S V X / L2 S V X _ S2 V2 O2 R2
        - S2 V2 O2 R2 L2 S V X
        - บริษัทจวนล้มละลายอยู่แล้ว _ ตอนที่ผู้ใจบุญมาชำระหนี้ให้
      not: จวน จะ ล้มละลาย > จะ จวน ล้มละลาย @word-before-word(จวน,จะ) / ล้มละลาย จวน จะ @helper-before-verb / บน ขอบ ล้มละลาย @on-the-verge-with(จวนจะ)
    on-the-verge.2:
      say: S แม่น้ำ=river เหล่านี้=this:เหล่านี้ | V เคย=formerly:เคย ชุกชุม=teem | M ไปด้วย=with:ไปด้วย ปลา=fish | L2 ซึ่ง=RELATIVE | T2 บัดนี้=now:บัดนี้ | V2 ใกล้=near>verge@on-the-verge-with(ใกล้จะ) [ จะ=FUTURE ] สูญพันธุ์=extinction:สูญพันธุ์ | X2 [ เต็มที=EMPHASIS ]
      clauses: 2=in-M
    on-the-verge.3:
      say: S ฉัน=i | V กำลัง=PROGRESSIVE>verge@on-the-verge-with(กำลังจะ) จะ=FUTURE ตำหนิ=rebuke | O ผู้ช่วย=assistant | X [ อยู่แล้ว=already:อยู่แล้ว ] _ | L2 ตอนที่=when-link:ตอนที่ | V2 สังเกตเห็น=notice | O2 ข้อผิดพลาด=mistake ของตัวเอง=own
      also:
        - L2 V2 O2 _ S V O X
        - S V2 O2 L2 V O X / L2 V O X _ S V2 O2
      not: กำลัง จะ ตำหนิ > จะ กำลัง ตำหนิ @word-before-word(กำลัง,จะ) / ตำหนิ กำลัง จะ @marker-before-verb(กำลังจะ) / บน จุด ตำหนิ @on-the-verge-with(กำลังจะ)
    on-the-verge.4:
      say: L2 หลังจาก=after | V2 คาดเดา=speculate>conjecture [ กัน=together:กัน ] | T2@duration-after-verb [ มา=PERFECT ] หลาย=many ปี=year _ | S นักวิทยาศาสตร์=scientist | L [ ก็=LINKER ] | V จวนจะ=verge:จวนจะ@on-the-verge-with(จวนจะ) ไข=unravel | O ปริศนา=mystery | Vb [ ได้=can>unravel ] | X [ แล้ว=already ]
      also:
        - S L V O Vb X _ L2 V2 T2 / L2 S V2 T2 _ L V O Vb X
        - S L2 V2 T2 _ L V O Vb X
        - L2 V2 T2 X _ S L V O Vb
        - L2 S V2 T2 X _ L V O Vb
    on-the-verge.5:
      say: S เธอ=she | C ปลาบปลื้ม=elated | M กับ=with>by ข่าว=news [ นั้น=that ] | L2 จน=until:จน>so-degree+that-clause | V2 แทบ=almost:แทบ>verge@nearly-with(แทบจะ) [ จะ=AUXILIARY ] ร้องไห้=cry>tear
      not: แทบ จะ ร้องไห้ > จะ แทบ ร้องไห้ @word-before-word(แทบ,จะ) / ร้องไห้ แทบ จะ @helper-before-verb / บน ขอบ ร้องไห้ @nearly-with(แทบจะ)
    story.1:
      say: S ทอม=tom | V จวนจะ=verge:จวนจะ หลับ=fall-asleep | X อยู่แล้ว=already:อยู่แล้ว _ | L2 ตอนที่=when-link:ตอนที่ | S2 หมา=dog ของเขา=his | V2 เริ่ม=begin เห่า=bark | M2 อย่างบ้าคลั่ง=hysterically
    story.2:
      say: L2 เมื่อ=when-link | V2 ปลอบ=calm-verb | O2 มัน=it>animal | V2b@result-after-verb ไม่สำเร็จ=unable:ไม่สำเร็จ _ | S เขา=he | L จึง=so | M จำใจ=reluctantly:จำใจ | V ตาม=follow | O มัน=it | P ไป=go>to ที่=at ร้านอาหาร=restaurant
    story.3:
      say: P ใน=in ห้องครัว=kitchen _ | S ผ้าเช็ดมือ=towel:ผ้าเช็ดมือ ที่=RELATIVE เกรียม=singe:เกรียม อยู่=DURATIVE บน=on เตา=stove ร้อนๆ=hot _ | V จวนจะ=about-to:จวนจะ ติดไฟ=catch-fire | X อยู่แล้ว=already:อยู่แล้ว
    story.4:
      say: L2 หาก=if:หาก | V2 ไม่=not ได้=get | O2 หมา=dog ผู้=RELATIVE หาญกล้า=heroic _ | S ทอม=tom | V คง=probably+CONDITIONAL สูญเสีย=lose:สูญเสีย | O ทุกอย่าง=everything | X ไปแล้ว=already:ไปแล้ว
    story.5:
      say: L ทว่า=however:ทว่า | S วีรบุรุษ=hero-brave | V กลับ=CONTRAST ไม่แยแส=ignore:ไม่แยแส | O เตา=stove _ | L2 และ=and | V2 เอาแต่=only:เอาแต่ เหม่อมอง=gaze | O2 ตู้เย็น=refrigerator | M2 อย่างอาลัย=wistfully
      clauses: 2=main
  questions:
    - อะไรจวนจะติดไฟ | ผ้าเช็ดมือ | ผ้าม่าน | เมนู
    - ที่จริงหมาสนใจอะไร | ตู้เย็น | ควัน | แมวข้างนอก

economy:
  title: ประหยัดถ้อยคำ
  patterns:
    leaving-out-repeats:
      name: ละคำที่ซ้ำ
      shape:
        - S V O ส่วน S O
        - บ้าง V บ้าง ก็ V
      notes: repeat-left-out left-unsaid
    former-and-latter:
      name: อ้างถึงตามลำดับ
      shape:
        - อย่างแรก V ส่วน อย่างหลัง V
        - S และ S V O และ O ตามลำดับ
      notes: former-latter-with(อย่างแรก,อย่างหลัง) respectively-with(ตามลำดับ)
      forms:
        - คน → คนแรก, คนหลัง
        - ตัว → ตัวแรก, ตัวหลัง
  sentences:
    leaving-out-repeats.1:
      say: S บางคน=some+people | V พบ=find:พบ | O ความสุข=happiness | P ใน=in การทำตามใจ=spontaneity:การทำตามใจ _ | S2 บ้าง=other:บ้าง@stand-in-word(บ้าง) | L2 ก็=LINKER | V2 [ พบ=find:พบ ] | P2 ใน=in กิจวัตร=routine ที่=RELATIVE วางแผนไว้=plan-verb:วางแผน อย่างรอบคอบ=carefully:อย่างรอบคอบ
      clauses: 2=main
      also: S V O P2 _ S2 L2 V2 P
      notes: repeat-left-out
    leaving-out-repeats.2:
      say: S น้องสาว=younger-sister [ ของผม=my:ของผม ] | V มีหัว=have+knack | M ด้าน=for:ด้าน วิทยาศาสตร์=science _ | L2 ส่วน=whereas:ส่วน>and@repeat-left-out | S2 ผม=i:ผม | M2@manner-after-subject ด้าน=for:ด้าน การทำอาหาร=cooking
      clauses: 2=main
      also: S2 V M2 _ L2 S M
      not: ส่วน ผม > ผม ส่วน @linker-between-clauses / ส่วน ดิฉัน @form-matches-speaker / กับ ผม @word-for-this-sense(ส่วน,กับ)
    leaving-out-repeats.3:
      say: S นักวิจารณ์=critic คนแรก=CLASSIFIER+first:แรก | V ว่า=say:ว่า>call-name | O นิยาย=novel | C ไพเราะ=lyrical _ | S2 คนที่สอง=CLASSIFIER+second:ที่สอง@stand-in-word(คน) | V2 ว่า=say:ว่า>call-name | C2 ฟูมฟาย=sentimental:ฟูมฟาย _ | L3 [ ส่วน=whereas:ส่วน>and ] | S3 คนที่สาม=CLASSIFIER+third:ที่สาม | V3 ว่า=say:ว่า>call-name | C3 น่าเบื่อ=tedious
      clauses: 2=main 3=main
      notes: repeat-left-out
      not: คนที่สอง > ที่สอง @classifier-needed(คน) / ตัวที่สอง / เล่มที่สอง @classifier-for-noun(คน,นักวิจารณ์)
    leaving-out-repeats.4:
      say: S เรา=we | V จัดสรร=allot | O [ เวลา=time>hour ] | R ให้=give>to การนำเสนอ=presentation | T สอง=two ชั่วโมง=hour _ | L2 และ=and@repeat-left-out | R2@repeat-left-out ให้=give>to การซักถาม=question:การซักถาม | T2@focus-last เพียง=only:เพียง สิบ=ten นาที=minute
      clauses: 2=main
      also:
        - S V O (R T) _ L2 (R2 T2)
        - เราจัดสรรเวลาให้การนำเสนอสองชั่วโมง _ และการซักถามเพียงสิบนาที
    leaving-out-repeats.5:
      say: S เธอ=she | V [ จะ=AUXILIARY ] แสร้ง=feign | C ป่วย=sick>illness | L2 [ เพื่อ=so-that ] | V2 หลีกเลี่ยง=avoid | O2 การประชุม=meeting | Vb ก็ได้=can:ก็ได้ _ | L3 แต่=but | V3 เลือก=choose | V3b [ ที่จะ=LINKER ] ไม่=not ทำ=do@stand-in-word(ทำ)
      clauses: 3=main
      also:
        - S V C Vb L2 V2 O2 _ L3 V3 V3b
        - V C L2 V2 O2 Vb _ L3 S V3 V3b
        - เธอแสร้งป่วยเพื่อหลีกเลี่ยงการประชุมก็ได้ _ แต่เลือกจะไม่ทำ
        - เธอแสร้งป่วยเพื่อจะหลีกเลี่ยงการประชุมก็ได้ _ แต่เลือกที่จะไม่ทำ
        - เธอจะแสร้งป่วยเพื่อที่จะหลีกเลี่ยงการประชุมก็ได้ _ แต่เลือกไม่ทำ
      not: ที่จะ ไม่ ทำ > ที่จะ ทำ ไม่ @negation-before-verb / ไม่ ที่จะ @word-needed(ทำ) / ที่จะ อย่า ทำ @word-for-this-sense(ไม่,อย่า)
    former-and-latter.1:
      say: S ฉัน=i | V มี=have | O แมว=cat กับ=with>and หมา=dog _ | S2 ตัว=CLASSIFIER แรก=former-first:แรก@former-latter-with(ตัวแรก,ตัวหลัง) | C2 ขี้เกียจ=lazy _ | L3 [ ส่วน=whereas:ส่วน>and ] | S3 ตัว=CLASSIFIER หลัง=latter:หลัง | C3 กระฉับกระเฉง=energetic
      clauses: 2=main 3=main
      also: ฉันมีหมากับแมว _ ตัวแรกกระฉับกระเฉง _ ส่วนตัวหลังขี้เกียจ
      not: ตัว แรก > แรก ตัว @word-before-word(ตัว,แรก) / คน แรก @classifier-for-noun(ตัว,แมว) / แรก @classifier-needed(ตัว)
    former-and-latter.2:
      say: S อาคาร=building หลัก=main และ=and อาคารส่วนต่อเติม=annex | V มี=have | O ยี่สิบ=twenty [ ห้อง=room ] และ=and สิบสอง=twelve ห้อง=room | M ตามลำดับ=respectively@respectively-with(ตามลำดับ)
      also:
        - อาคารหลักและอาคารส่วนต่อเติมมีห้องยี่สิบและสิบสองห้องตามลำดับ
    former-and-latter.3:
      say: L2 หาก=if:หาก | V2 ต้อง=must เลือก=choose | O2 ระหว่าง=between คำเยินยอ=flattery กับ=with>and คำวิจารณ์=criticism [ ที่=RELATIVE ] ตรงไปตรงมา=candid _ | S [ ฉัน=i ] | V [ ขอ=ask-request ] เลือก=choose>prefer | O อย่างหลัง=latter@former-latter-with(อย่างแรก,อย่างหลัง)
      also:
        - L2 S V2 O2 _ V O
        - S V O _ L2 V2 O2
        - O2 _ L2 V2 _ S V O
        - O2 _ S V O ~L2 ~V2
      not: อย่างหลัง > หลัง @classifier-needed(อย่าง) / คนหลัง @word-for-this-sense(อย่างหลัง,คนหลัง) / หลังจาก @word-for-this-sense(อย่างหลัง,หลังจาก)
    former-and-latter.4:
      say: S ลูกชาย=son และ=and ลูกสาว=daughter ของพวกเขา=their | V [ กำลัง=PROGRESSIVE ] เรียน=study | O สัตววิทยา=zoology และ=and มานุษยวิทยา=anthropology | M ตามลำดับ=respectively@respectively-with(ตามลำดับ)
      also: ลูกสาวและลูกชายของพวกเขากำลังเรียนมานุษยวิทยาและสัตววิทยาตามลำดับ
      not: มานุษยวิทยา ตามลำดับ > ตามลำดับ มานุษยวิทยา @manner-after-object / มานุษยวิทยา ลำดับ / มานุษยวิทยา นับถือ @respectively-with(ตามลำดับ)
    former-and-latter.5:
      say: S เรา=we | V พิจารณา=consider | O [ ทั้ง=both:ทั้ง ] ไม้=wood และ=and เหล็กกล้า=steel _ | L2 แต่=but | S2 มีเพียง=only:มีเพียง อย่างหลัง=latter@former-latter-with(อย่างแรก,อย่างหลัง) เท่านั้น=only | C2 ที่=LINKER ทนทาน=durable เพียงพอ=sufficiently
      clauses: 2=main
      also:
        - เราพิจารณาทั้งไม้และเหล็กกล้า _ แต่มีเพียงอย่างหลังที่ทนทานเพียงพอ
        - เราพิจารณาทั้งไม้และเหล็กกล้า _ แต่อย่างหลังเท่านั้นที่ทนทานเพียงพอ
    story.1:
      say: S ทอม=tom กับ=with>and โอมาร์=omar | V เข้าร่วม=take-part | O การประกวด=contest ซุป=soup _ | S2 คน=CLASSIFIER แรก=former-first:แรก | M2@manner-after-subject ด้วยความมั่นใจ=confidently:ด้วยความมั่นใจ _ | S3 คน=CLASSIFIER หลัง=latter:หลัง | M3@manner-after-subject ด้วยความเข้าใจผิด=by-mistake:ด้วยความเข้าใจผิด
      clauses: 2=main 3=main
    story.2:
      say: S ทอม=tom | V มา=come>bring | M พร้อม=with:พร้อม คลัง=collection:คลัง เครื่องเทศ=spice หายาก=rare อัน=RELATIVE น่าเกรงขาม=formidable _ | L2 ส่วน=whereas:ส่วน>and | S2 โอมาร์=omar _ | O2@repeat-left-out หัวหอม=onion หัว=CLASSIFIER เดียว=sole:เดียว
      clauses: 2=main
    story.3:
      say: M ท่ามกลาง=among>to ความประหลาดใจ=amazement ของ=of ทุกคน=everyone _ | S พ่อครัว=cook-noun และ=and ครู=teacher | V ได้อันดับ=finish-rank | C ที่สอง=second และ=and ที่หนึ่ง=first:ที่หนึ่ง | Mb ตามลำดับ=respectively
    story.4:
      say: S โอมาร์=omar | C ตกตะลึง=aghast | L2 เมื่อ=when-link | V2 พบ=discover:พบ | L3 ว่า=that-clause | S3 ตัวเอง=self>he | V3 ยก=carry:ยก | O3 หม้อ=pot สำรอง=spare ของ=of ทอม=tom | R3 ไป=DIRECTIONAL ให้=give>to กรรมการ=judge-contest
      clauses: 3=O2
    story.5:
      say: S ทอม=tom | V ยอมรับ=accept>magnanimous | O การ=NOMINALIZER แพ้=lose-game ตัวเอง=self | M อย่าง=ADVERBIAL ใจกว้าง=magnanimous _ | S2 เขา=he | L2 จึง=so | V2 เก็บ=keep | O2 เหรียญรางวัล=medal | X2 ไว้=DURATIVE _ | L3 ส่วน=whereas:ส่วน>and | S3 โอมาร์=omar | V3 ได้=get>keep | O3 ดอกไม้=flower
      clauses: 2=main 3=main
  questions:
    - ทำไมโอมาร์ถึงชนะ | เขาเผลอยกซุปของทอมไปให้กรรมการ | เขาใช้เครื่องเทศหายาก | กรรมการชอบหัวหอม
    - โอมาร์ได้อะไรไป | ดอกไม้ | เหรียญรางวัล | หม้อ

the-last-word:
  title: คำส่งท้าย
  patterns:
    conceding-then-returning:
      name: ยอมรับก่อนแล้ววกกลับมาที่ประเด็นของตน
      shape:
        - จริงอยู่ ที่ S V แต่ S ก็ V
        - S V ก็จริง แต่ S ก็ V
      notes: concede-return-with(จริงอยู่,แต่) concede-return-with(ก็จริง,แต่)
    all-the-more:
      name: ให้เหตุผลที่ทำให้ยิ่งหนักแน่น
      shape: S ยิ่ง C ขึ้นไปอีก เพราะ S V
      notes: all-the-more-with(ยิ่ง) adverb-before-verb reason-with(เพราะ)
  sentences:
    conceding-then-returning.1:
      say: X จริงอยู่=admittedly@concede-return-with(จริงอยู่,แต่) [ ที่=that-clause:ที่ ] | S วิธี=method นี้=this | C ล้าสมัย=outmoded _ | L2 แต่=but [ ก็=LINKER ] | T2 ยัง=still | V2 ได้ผล=work-function:ได้ผล | M2 ดีกว่า=well+than วิธี=method อื่นใด=other+any
      clauses: 2=main
      also:
        - วิธีนี้ล้าสมัยจริงอยู่ _ แต่ก็ยังได้ผลดีกว่าวิธีอื่นใด
        - วิธีนี้ล้าสมัยก็จริงอยู่ _ แต่ยังได้ผลดีกว่าวิธีอื่นใด
      not: แต่ ก็ ยัง > แต่ ยัง ก็ @word-before-word(ก็,ยัง) / ก็ แต่ ยัง @linker-between-clauses / จึง ก็ ยัง @concede-return-with(จริงอยู่,แต่)
    conceding-then-returning.2:
      say: X จริงอยู่=admittedly>true@concede-return-with(จริงอยู่,ทว่า) [ ที่=that-clause:ที่ ] | S งาน=task หลายอย่าง=many:หลาย+CLASSIFIER | V ทำให้เป็นอัตโนมัติ=automate | Vb ได้=can _ | L2 ทว่า=but:ทว่า | S2 วิจารณญาณ=judgment ของมนุษย์=human | V2 ยังคง=remain | C2 สำคัญที่สุด=paramount
      clauses: 2=main
      also: งานหลายอย่างทำให้เป็นอัตโนมัติได้จริงอยู่ _ ทว่าวิจารณญาณของมนุษย์ยังคงสำคัญที่สุด
    conceding-then-returning.3:
      say: S เขา=he | V เป็น=be | C คนเก็บตัว=recluse | X@particle-last(ก็จริง) ก็จริง=admittedly:ก็จริง>may@concede-return-with(ก็จริง,แต่) _ | L2 แต่=but [ ก็=LINKER ] | T2 ไม่เคย=never | V2 ปฏิเสธ=refuse | V2b [ ที่จะ=LINKER ] ช่วย=help | O2 เพื่อนบ้าน=neighbor
      also:
        - เป็นคนเก็บตัวก็จริง _ แต่เขาก็ไม่เคยปฏิเสธที่จะช่วยเพื่อนบ้าน
      clauses: 2=main
      not: คนเก็บตัว ก็จริง แต่ > ก็จริง คนเก็บตัว _ แต่ @particle-last(ก็จริง) / คนเก็บตัว ก็จริง _ หรือ / คนเก็บตัว ก็จริง _ จึง @concede-return-with(ก็จริง,แต่)
    conceding-then-returning.4:
      say: S [ ฉัน=i ] | V ยอมรับ=concede@concede-return-with(ยอมรับว่า,แต่) | L2 ว่า=that-clause | S2 พี่=you:พี่@kin-term-as-pronoun(พี่) | C2 เหนื่อย=tired _ | L3 แต่=but | S3 [ นั่น=that:นั่น ] | L3b [ ก็=LINKER ] | V3 ไม่ใช่=not+be | C3 ข้อแก้ตัว=excuse-verb:ข้อแก้ตัว | M3 สำหรับ=for คำพูด=remark ดูแคลน=disparaging
      clauses: 2=O 3=main
      not: แต่ นั่น ก็ ไม่ใช่ > แต่ ก็ นั่น ไม่ใช่ @linker-after-subject / นั่น แต่ ก็ ไม่ใช่ @linker-between-clauses / แต่ นั่น ก็ ไม่ @word-for-this-sense(ไม่ใช่,ไม่)
    conceding-then-returning.5:
      say: X แน่นอน=of-course@concede-return-with(แน่นอนว่า,แต่) [ ว่า=that-clause ] | S เรา=we | V [ เคย=ever ] ตะขิดตะขวงใจ=qualm:ตะขิดตะขวงใจ _ | L2 แต่=but | S2 ข้อเท็จจริง=fact | V2 [ ก็=LINKER ] คือ=be:คือ>remain | S3 แผน=plan [ นั้น=that ] | V3 ประสบความสำเร็จ=succeed
      clauses: 2=main 3=C2
      also: แน่นอน _ เราเคยตะขิดตะขวงใจ _ แต่ข้อเท็จจริงก็คือว่าแผนนั้นประสบความสำเร็จ
    all-the-more.1:
      say: S ความสำเร็จ=success ของเธอ=her | X ยิ่ง=all-the-more@all-the-more-with(ยิ่ง) | C น่าทึ่ง=remarkable:น่าทึ่ง | M [ ขึ้นไปอีก=all-the-more:ขึ้นไปอีก ] _ | L2 เพราะ=because | S2 [ เธอ=she ] | V2 ไม่มีใคร=have+nobody | V2b ให้=let:ให้ เอาอย่าง=emulate
      also:
        - L2 S2 V2 V2b _ S X C M
        - S C X M _ L2 S2 V2 V2b
      not: ยิ่ง น่าทึ่ง ขึ้นไปอีก > ขึ้นไปอีก ยิ่ง น่าทึ่ง / ยิ่ง ขึ้นไปอีก น่าทึ่ง @detail-after-description / ทั้งหมด กว่า น่าทึ่ง @all-the-more-with(ยิ่ง)
    all-the-more.2:
      say: S ความเงียบ=silence [ นั้น=that ] | X ยิ่ง=all-the-more@all-the-more-with(ยิ่ง) | C ชวนใจเสีย=unnerving | M [ เข้าไปใหญ่=all-the-more:เข้าไปใหญ่ ] _ | L2 เพราะ=because | S2 บ้าน=house | C2 เต็มไปด้วย=full+of เด็กๆ=child+PLURAL
      also: L2 S2 C2 _ S X C M
      not: ยิ่ง ชวนใจเสีย เข้าไปใหญ่ > เข้าไปใหญ่ ยิ่ง ชวนใจเสีย @detail-after-description / ยิ่ง เป็น ชวนใจเสีย เข้าไปใหญ่ @adjective-is-verb / กว่า ชวนใจเสีย เข้าไปใหญ่ @word-for-this-sense(ยิ่ง,กว่า)
    all-the-more.3:
      say: S ผม=i:ผม | X ยิ่ง=all-the-more@all-the-more-with(ยิ่ง) | V ซาบซึ้ง=value-verb:ซาบซึ้ง | L2 ที่=that-clause:ที่ | S2 คุณ=you>your | V2 มาเยี่ยม=visit-noun:มาเยี่ยม _ | L3 เพราะ=because | S3 [ คุณ=you ] | C3 ยุ่ง=busy ขนาดนี้=so-degree:ขนาดนี้ | Xb [ ครับ=POLITE ]
      also:
        - L3 S3 C3 _ S X V L2 S2 V2 Xb / S X V L2 S2 V2 Xb _ L3 S3 C3
        - L3 S3 C3 _ S X V Xb L2 S2 V2
        - S X V L2 V2 _ L3 S2 C3 Xb ~S3
    all-the-more.4:
      say: S ข้อผิดพลาด=mistake [ นี้=this ] | X ยิ่ง=all-the-more@all-the-more-with(ยิ่ง) | C ย้อนแย้ง=ironic | M [ ขึ้นไปอีก=all-the-more:ขึ้นไปอีก ] _ | L2 เพราะ=because | V2 ปรากฏ=appear | P2 ใน=in หนังสือ=book ว่าด้วย=about:ว่าด้วย ความถูกต้อง=accuracy
      also:
        - L2 V2 P2 _ S X C M
        - S C X M _ L2 V2 P2
      not: ยิ่ง ย้อนแย้ง > หลาย ย้อนแย้ง / กว่า ย้อนแย้ง @all-the-more-with(ยิ่ง) / เป็น ยิ่ง ย้อนแย้ง @adjective-is-verb
    all-the-more.5:
      say: S เรา=we | X ยิ่ง=all-the-more@all-the-more-with(ยิ่ง) | V ต้องการ=need | O ห้องสมุด=library แห่งนี้=CLASSIFIER+this:นี้ _ | L2 เพราะ=because | V2 ไม่มี=exist+none | O2 แห่งอื่น=CLASSIFIER+other:อื่น | P2 ใน=in บริเวณใกล้เคียง=vicinity | X2 [ เลย=EMPHASIS ] | Xb [ ครับ=POLITE ]
      also:
        - S X V O _ L2 (P2 V2-O2-X2) Xb / L2 (V2-O2 P2) X2 _ S X V O Xb
        - เพราะในบริเวณใกล้เคียงไม่มีแห่งอื่น _ เราเลยยิ่งต้องการห้องสมุดแห่งนี้ครับ
        - เพราะไม่มีแห่งอื่นในบริเวณใกล้เคียง _ เราเลยยิ่งต้องการห้องสมุดแห่งนี้ครับ
        - S X V O Xb _ L2 V2 O2 P2 X2
        - S X V O Xb _ L2 P2 V2 O2 X2
        - S X V O Xb _ L2 V2 O2 X2 P2
    story.1:
      say: T สิบ=ten ปี=year | L2 หลังจาก=after | V2 มาถึง=arrive | P2 เมือง=town นี้=this _ | S มีอา=mia | V เชิญ=invite | O เพื่อน=friend ทุกคน=everyone>all | Vb@verbs-in-time-order มา=come>to กินข้าวเย็น=eat+dinner
    story.2:
      say: X จริงอยู่=admittedly ที่=that-clause:ที่ | S ฉัน=i | V ปล่อยให้=CAUSATIVE>wait | S2 ทุกคน=everyone>you-plural | V2 รอ=wait | T บ่อยๆ=often _ | L3 แต่=but | T3 คืนนี้=tonight | S3 ฉัน=i | V3 มาถึง=arrive | C3 เป็น=be คน=CLASSIFIER แรก=first | X3 นะคะ=POLITE
      clauses: 2=O 3=main
    story.3:
      say: S มิตรภาพ=friendship ของ=of ทุกคน=everyone>your | X ยิ่ง=all-the-more | C ล้ำค่า=precious | M ขึ้นไปอีก=all-the-more:ขึ้นไปอีก _ | L2 เพราะ=because | S2 ฉัน=i | V2 มา=come | P2 ที่นี่=here | M2 อย่าง=as:อย่าง คนแปลกหน้า=stranger | Xb ค่ะ=POLITE
    story.4:
      say: M ด้วย=by:ด้วย ข้อตกลง=agreement โดยปริยาย=tacit _ | S ไม่มีใคร=nobody | V เอ่ย=mention:เอ่ย | L2 ว่า=that-clause | S2 ลีโอ=leo | V2 ตั้ง=set-clock | O2 นาฬิกาข้อมือ=watch-noun ของเธอ=her | M2 ให้=ADVERBIAL เร็วขึ้น=ahead:เร็วขึ้น หนึ่ง=one ชั่วโมง=hour
      clauses: 2=O
    story.5:
      say: X หนู=dear:หนู@kin-term-as-pronoun(หนู) มีอา=mia _ | S หนู=you:หนู | V อาจ=may ไม่ได้=not:ไม่ได้ | C ตรงเวลา=punctual | T@time-after-verb เสมอไป=always:เสมอไป _ | L2 แต่=but | S2 หนู=you:หนู | C2 คุ้มค่า=worth แก่=to:แก่ การรอคอย=wait-noun | T2 เสมอมา=always:เสมอมา | X2 ครับ=POLITE
      clauses: 2=main
  questions:
    - มีอาฉลองเนื่องในโอกาสอะไร | อยู่เมืองนี้ครบสิบปี | วันเกิดของเธอ | เปิดสตูดิโอใหม่
    - ทำไมเธอถึงมาถึงเป็นคนแรก | ลีโอตั้งนาฬิกาของเธอให้เร็วขึ้น | เธอนั่งแท็กซี่มา | คนอื่นหลงทาง
