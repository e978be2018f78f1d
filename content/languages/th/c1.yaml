emphasis:
  title: การเน้นความ
  patterns:
    singling-out:
      name: เจาะจงว่าเป็นใครหรือสิ่งใด
      shape:
        - S นี่แหละ ที่ V O
        - S ต่างหาก ที่ V O
        - S เป็น คน V O
      notes: single-out-with(นี่แหละ) single-out-with(ต่างหาก) particle-after-focus(นี่แหละ)
    leading-up:
      name: เกริ่นนำก่อนเข้าประเด็น
      shape: สิ่ง ที่ S V คือ C
      notes: lead-up-with(สิ่งที่) be-for-identity(คือ) word-for-this-sense(สิ่งที่,อะไร)
  sentences:
    singling-out.1:
      say: S นีน่า=nina | X@particle-after-focus(นี่แหละ) นี่แหละ=FOCUS@single-out-with(นี่แหละ) | V เป็น=be | C คน=person | L2 [ ที่=RELATIVE ] | V2 เจอ=find | O2 ฟอสซิล=fossil | P2 ใกล้=near สะพาน=bridge เก่า=old
      clauses: 2=in-C
      also:
        - C L2 V2 O2 P2 V S X
        - S V C L2 V2 O2 P2 / C L2 V2 O2 P2 V S ~X
        - (S X / S X C / V S X) L2 V2 O2 P2 ~V ~C
      not: นีน่า นี่แหละ เป็น คน ที่ > นี่แหละ เป็น นีน่า คน ที่ @particle-after-focus(นี่แหละ) / มัน เป็น นีน่า ใคร @single-out-with(นี่แหละ) / นีน่า นี่แหละ เป็น คน ใคร @word-for-this-sense(ที่,ใคร)
    singling-out.2:
      say: S ความเรียบง่าย=simplicity ของ=of แบบ=design นี้=this | X@particle-after-focus(นั่นเอง) นั่นเอง=FOCUS@single-out-with(นั่นเอง) | L@linker-after-subject ที่=LINKER | V ทำให้=make:ทำให้ | O [ มัน=it ] | C สวย=beautiful ขนาดนี้=so-degree:ขนาดนี้
      also: S X V O C ~L
      not: นั่นเอง ที่ ทำให้ > ที่ นั่นเอง ทำให้ @particle-after-focus(นั่นเอง) / นั่นเอง ว่า ทำให้ @word-for-this-sense(ที่,ว่า) / นั่นเอง อะไร ทำให้ @word-for-this-sense(ที่,อะไร)
    singling-out.3:
      say: S คุณ=you | X@particle-after-focus(นี่แหละ) นี่แหละ=FOCUS@single-out-with(นี่แหละ) | Xb@polite-ending(ค่ะ) [ ค่ะ=POLITE ] | L@linker-after-subject [ ที่=LINKER ] | V ปลอบใจ=reassure | O ฉัน=i | L2 ตอน=when-link:ตอน | S2 [ ฉัน=i ] | V2 อยาก=want ปิด=close | O2 สตูดิโอ=studio
      also:
        - S X L V O L2 S2 V2 O2 Xb / L2 S2 V2 O2 _ S X (Xb L-V-O)
        - S X L V O Xb _ L2 S2 V2 O2
    singling-out.4:
      say: P@emphasis-first ที่=at>in โตเกียว=tokyo | X@particle-after-focus(นั่นเอง) นั่นเอง=FOCUS@single-out-with(นั่นเอง) | Xb@polite-ending(ค่ะ) [ ค่ะ=POLITE ] | L ที่=LINKER | S เรา=we | V ร่วมงาน=collaborate [ กัน=each-other ] | M ใน=in>on โครงการ=project ใหญ่=large | T ครั้งแรก=first-time
      also:
        - P X (Xb L-S-V-(M T))
        - S V (M T) P X Xb ~L
        - โตเกียวนั่นเองค่ะที่เราร่วมงานกันในโครงการใหญ่ครั้งแรก
        - โตเกียวนั่นเองค่ะที่เราร่วมงานกันครั้งแรกในโครงการใหญ่
      not: โตเกียว นั่นเอง ค่ะ ที่ > นั่นเอง โตเกียว ค่ะ ที่ @particle-after-focus(นั่นเอง) / โตเกียว นั่นเอง ค่ะ ว่า @word-for-this-sense(ที่,ว่า) / โตเกียว นั่นเอง ค่ะ ที่ไหน @word-for-this-sense(ที่,ที่ไหน)
    singling-out.5:
      say: S คำประชด=sarcasm:คำประชด ของเขา=his | X@particle-after-focus(ต่างหาก) ต่างหาก=FOCUS+CONTRAST@single-out-with(ต่างหาก) | L@linker-after-subject ที่=LINKER | V ทำให้=make:ทำให้>offend | O เพื่อนร่วมงาน=colleague | C เคือง=offended>offend _ | V2 ไม่ใช่=not+be | C2 คำวิจารณ์=criticism
      clauses: 2=main
      also:
        - V2 C2 _ S X L V O C / S X _ V2 C2 _ L V O C
        - V2 C2 L V O C _ S X
        - S X V O C _ V2 C2 ~L
        - คำประชดต่างหากที่ทำให้เพื่อนร่วมงานของเขาเคือง _ ไม่ใช่คำวิจารณ์
        - คำประชดต่างหากที่ทำให้เพื่อนร่วมงานเคือง _ ไม่ใช่คำวิจารณ์ของเขา
    leading-up.1:
      say: S สิ่ง=thing>what@lead-up-with(สิ่งที่) | L2 ที่=RELATIVE | S2 ฉัน=i | V2 ต้องการ=need | V คือ=be:คือ | C ห้อง=room กว้างขวาง=spacious [ ที่=RELATIVE ] อากาศถ่ายเท=ventilation:อากาศถ่ายเท ดี=good
      clauses: 2=in-S
      also:
        - C V S L2 S2 V2
        - สิ่งที่ฉันต้องการคือห้องที่กว้างขวาง _ อากาศถ่ายเทดี
        - สิ่งที่ฉันต้องการคือห้องที่อากาศถ่ายเทดี _ กว้างขวาง
      not: สิ่ง ที่ ฉัน ต้องการ > อะไร ฉัน ต้องการ @word-for-this-sense(สิ่งที่,อะไร) / สิ่ง ว่า ฉัน ต้องการ @word-for-this-sense(ที่,ว่า) / ฉัน ต้องการ ที่ สิ่ง @relative-after-noun
    leading-up.2:
      say: S สิ่ง=thing>what@lead-up-with(สิ่งที่) | L2 ที่=RELATIVE | S2 เรา=we | V2 ชื่นชม=admire | M2 ที่สุด=most | P2 ในตัว=in:ในตัว>about นีน่า=nina | V คือ=be:คือ | C ความเข้มแข็ง=resilience ในยาม=in+times-period ยากลำบาก=difficult:ยากลำบาก
      clauses: 2=in-S
      also: S L2 S2 V2 P2 M2 V C / C V S L2 S2 V2 (M2 P2)
    leading-up.3:
      say: S สิ่ง=thing>what@lead-up-with(สิ่งที่) | L2 ที่=RELATIVE | S2 นักวิจัย=researcher | V2 กังวล=worry>worry-someone | V คือ=be:คือ | C การสูญเสีย=loss ความหลากหลายทางชีวภาพ=biodiversity ใน=in แม่น้ำ=river [ ของเรา=our ]
      clauses: 2=in-S
      also: C V S L2 S2 V2
      not: สิ่ง ที่ นักวิจัย กังวล คือ > อะไร กังวล นักวิจัย คือ @word-for-this-sense(สิ่งที่,อะไร) / สิ่ง นักวิจัย กังวล คือ @word-needed(ที่) / สิ่ง ว่า นักวิจัย กังวล คือ @word-for-this-sense(ที่,ว่า)
    leading-up.4:
      say: S สิ่ง=thing เดียว=only-adj>all@lead-up-with(สิ่งเดียวที่) | L2 ที่=RELATIVE | S2 ฉัน=i | V2 ต้องการ=want:ต้องการ | T2 หลัง=after:หลัง การประชุม=meeting [ อัน=RELATIVE ] น่าเบื่อ=tedious _ | V คือ=be:คือ | C การเดินเล่น=walk-noun ให้สดชื่น=refreshing:ให้สดชื่น
      clauses: 2=in-S
      also:
        - T2 _ S L2 S2 V2 V C / S L2 S2 V2 V C T2 / (T2 C-V-S-L2-S2-V2)
        - S T2 L2 S2 V2 V C
    leading-up.5:
      say: S สิ่ง=thing>what แรก=first>first-adv@lead-up-with(สิ่งแรกที่) | L2 ที่=RELATIVE | S2 [ คุณ=you ] | V2 ควร=should ทำ=do | V คือ=be:คือ | C ถอดปลั๊ก=unplug เครื่องใช้ไฟฟ้า=appliance | M ทุกชิ้น=every+piece | P ใน=in ห้องครัว=kitchen | X [ ครับ=POLITE ]
      clauses: 2=in-S
      also: S L2 S2 V2 V C P M X / C (M P) V S L2 S2 V2 X
      not: สิ่ง แรก ที่ > แรก สิ่ง ที่ @adjective-after-noun / อะไร แรก @word-for-this-sense(สิ่งที่,อะไร) / สิ่ง แรก ว่า @word-for-this-sense(ที่,ว่า)
    story.1:
      say: T ทุก=every เช้า=morning _ | S คุณซิลวา=mr-silva | V พบ=discover:พบ | L2 ว่า=that-clause | S2 ต้นกล้า=seedling | V2 หาย=disappear ไป=DIRECTIONAL | P2 จาก=from สวน=garden | M2 อีก=other:อีก ต้น=CLASSIFIER
      clauses: 2=O
    story.2:
      say: S ผม=i:ผม | C แน่ใจ=certain | X@polite-ending(ครับ) ครับ=POLITE | L2 ว่า=that-clause | S2 หมา=dog ของคุณ=your นี่แหละ=FOCUS | L2b ที่=LINKER | V2 ทำลาย=destroy | O2 ผัก=vegetable ของผม=my:ของผม
      clauses: 2=O
    story.3:
      say: S ทอม=tom | V ตกลง=agree-consent | M อย่างไม่เต็มใจ=reluctantly | L2 ว่า=that-clause | V2 จะ=FUTURE เฝ้า=watch:เฝ้า | O2 สวน=garden | M2 กับ=with เขา=he | T2 ตลอด=throughout>spend-time คืน=night อัน=RELATIVE หนาวเย็น=chilly
      clauses: 2=O
    story.4:
      say: S สิ่ง=thing>what | L2 ที่=RELATIVE | S2 พวกเขา=they | V2 เห็น=see | T2 ตอน=at:ตอน เที่ยงคืน=midnight _ | V คือ=be:คือ | C กองทัพ=army หอยทาก=snail | L3 ที่=RELATIVE | V3 เดินแถว=march-verb | P3 ไปทาง=toward ผักกาดหอม=lettuce
      clauses: 2=in-S 3=in-C
    story.5:
      say: T วัน=day รุ่งขึ้น=next:รุ่งขึ้น _ | S หมา=dog ตัว=CLASSIFIER นั้น=that | V ได้รับ=receive | O คำขอโทษ=apology อย่าง=ADVERBIAL เป็นทางการ=formal _ พร้อม=with:พร้อม>and กระดูก=bone ชิ้น=CLASSIFIER มหึมา=enormous
  questions:
    - อะไรทำลายผัก | หอยทาก | นกพิราบ | หมาของทอม
    - นอกจากคำขอโทษแล้ว หมาได้อะไรอีก | กระดูก | ลูกบอล | ผ้าห่ม

whatever-happens:
  title: ไม่ว่าอะไรจะเกิดขึ้น
  patterns:
    no-matter-how:
      name: บอกว่ามากแค่ไหนผลก็ไม่เปลี่ยน
      shape: ไม่ว่า S จะ+C แค่ไหน S ก็ V
      notes: no-matter-with(ไม่ว่า…แค่ไหน) question-word-in-place linker-after-subject
    covering-every-case:
      name: ครอบคลุมทุกกรณี
      shape:
        - ไม่ว่า S จะ+V อะไร S ก็ V
        - ไม่ว่า S จะ+V หรือไม่ S ก็ V
        - ใครก็ตาม ที่ V …
      notes: no-matter-with(ไม่ว่า) whether-or-not-with(ไม่ว่า…หรือไม่)
  sentences:
    no-matter-how.1:
      say: L2 ไม่ว่า=no-matter@no-matter-with(ไม่ว่า…แค่ไหน) | C2 [ จะ=AUXILIARY ] เหนื่อย=tired | M2 แค่ไหน=how:แค่ไหน _ | S ซาร่า=sara | L [ ก็=LINKER ] | V ถนอมน้ำใจ=tactful:ถนอมน้ำใจ | O คนไข้=patient | T เสมอ=always
      also:
        - S L V O T _ L2 C2 M2 / L2 S C2 M2 _ L V O T
        - ไม่ว่าเหนื่อยแค่ไหน _ ซาร่าก็จะถนอมน้ำใจคนไข้เสมอ
        - ไม่ว่าซาร่าเหนื่อยแค่ไหน _ ก็จะถนอมน้ำใจคนไข้เสมอ
        - ซาร่าก็จะถนอมน้ำใจคนไข้เสมอ _ ไม่ว่าเหนื่อยแค่ไหน
        - S L2 C2 M2 L V O T
        - S C2 M2 L V O T ~L2
        - C2 M2 _ S L V O T ~L2
      not: จะ เหนื่อย แค่ไหน > แค่ไหน จะ เหนื่อย / จะ แค่ไหน เหนื่อย @detail-after-description / จะ เป็น เหนื่อย แค่ไหน @adjective-is-verb
    no-matter-how.2:
      say: L2 ไม่ว่า=no-matter@no-matter-with(ไม่ว่า…แค่ไหน) | S2 เธอ=you:เธอ | V2 [ จะ=AUXILIARY ] ยกยอ=flatter | O2 [ ฉัน=i ] | M2 แค่ไหน=how+much _ | S ฉัน=i | L [ ก็=LINKER ] | V ไม่=not ให้ยืม=lend | O รถ=car
      also:
        - S L V O _ L2 S2 V2 O2 M2
        - ไม่ว่าเธอยกยอฉันแค่ไหน _ ฉันก็จะไม่ให้ยืมรถ
        - ฉันก็จะไม่ให้ยืมรถ _ ไม่ว่าเธอยกยอฉันแค่ไหน
        - L2 V2 O2 M2 _ S L V O ~S2
        - S2 V2 O2 M2 _ S L V O ~L2
        - L2 S2 V2 S M2 _ L V O ~O2
      not: แค่ไหน ฉัน ก็ > แค่ไหน ก็ ฉัน @linker-after-subject / กี่ _ ฉัน ก็ @word-for-this-sense(แค่ไหน,กี่) / ฉัน ก็ @word-needed(แค่ไหน)
    no-matter-how.3:
      say: L2 ไม่ว่า=no-matter@no-matter-with(ไม่ว่า…แค่ไหน) | S2 [ เรา=we ] | V2 [ จะ=AUXILIARY ] ทำความสะอาด=clean-verb | O2 ระเบียง=balcony | T2 บ่อย=often แค่ไหน=how:แค่ไหน _ | S นกพิราบ=pigeon | L [ ก็=LINKER ] | V กลับมา=return:กลับมา | T เสมอ=always
      also:
        - S L V T _ L2 S2 V2 O2 T2
        - ไม่ว่าเราทำความสะอาดระเบียงบ่อยแค่ไหน _ นกพิราบก็จะกลับมาเสมอ
        - นกพิราบก็จะกลับมาเสมอ _ ไม่ว่าเราทำความสะอาดระเบียงบ่อยแค่ไหน
        - S2 V2 O2 T2 _ S L V T ~L2
      not: บ่อย แค่ไหน > แค่ไหน บ่อย @word-before-word(บ่อย,แค่ไหน) / กี่ บ่อย @word-for-this-sense(แค่ไหน,กี่) / บ่อย @word-needed(แค่ไหน)
    no-matter-how.4:
      say: S นักข่าว=journalist | V ต้อง=must ตรวจสอบ=check:ตรวจสอบ | O ทุก=every ข่าวลือ=rumor _ | L2 ไม่ว่า=no-matter@no-matter-with(ไม่ว่า…เพียงใด) | V2 [ จะ=AUXILIARY ] ฟังดู=sound-verb | C2 น่าเชื่อ=plausible:น่าเชื่อ | M2 เพียงใด=how:เพียงใด
      also:
        - L2 V2 C2 M2 _ S V O
        - นักข่าวจะต้องตรวจสอบทุกข่าวลือ _ ไม่ว่าฟังดูน่าเชื่อเพียงใด
        - ไม่ว่าฟังดูน่าเชื่อเพียงใด _ นักข่าวจะต้องตรวจสอบทุกข่าวลือ
        - O S V _ L2 V2 C2 M2
        - ไม่ว่าข่าวลือจะฟังดูน่าเชื่อเพียงใด _ นักข่าวต้องตรวจสอบ
    no-matter-how.5:
      say: L2 ไม่ว่า=no-matter@no-matter-with(ไม่ว่า…เพียงใด) | S2 งาน=task | V2 [ จะ=AUXILIARY ] ดู=seem:ดู | C2 น่าหวั่นใจ=daunting | M2 เพียงใด=how:เพียงใด _ | S ผู้หญิง=woman เหล่านี้=this:เหล่านี้ | L [ ก็=LINKER ] | V [ จะ=FUTURE ] ทำให้เสร็จ=finish:ทำให้เสร็จ
      also:
        - S L V _ L2 S2 V2 C2 M2
        - ไม่ว่างานจะดูน่าหวั่นใจเพียงใด _ ผู้หญิงเหล่านี้ก็ทำให้เสร็จ
    covering-every-case.1:
      say: L2 ไม่ว่า=no-matter>whatever@no-matter-with(ไม่ว่า…อะไร) | V2 [ จะ=AUXILIARY ] เกิด=happen:เกิด | O2 อะไร=anything>whatever | V2b [ ขึ้น=DIRECTIONAL>happen ] | P2 ที่ทำงาน=at+work-noun _ | S [ เธอ=you:เธอ ] | L [ ก็=LINKER ] | V ปรับทุกข์=confide:ปรับทุกข์ | R กับ=with พี่=i:พี่@kin-term-as-pronoun(พี่) | Vb ได้=can | T เสมอ=always
      also:
        - (L2-(V2 O2)-V2b-P2 S-L-V-R-Vb-T) / (L2-P2-V2-O2-V2b S-L-V-R-Vb-T)
        - ไม่ว่าเกิดอะไรขึ้นที่ทำงาน _ เธอก็จะปรับทุกข์กับพี่ได้เสมอ
    covering-every-case.2:
      say: S ใคร=anyone>whoever [ ก็ตาม=no-matter:ก็ตาม@no-matter-with(ใครก็ตาม) ] | L2 ที่=RELATIVE | V2 ออกแบบ=design-verb | O2 กลไก=mechanism [ อัน=RELATIVE ] แยบยล=ingenious นี้=this _ | V รู้=know | O เรื่อง=about:เรื่อง นาฬิกา=clock | M เป็นอย่างดี=well:เป็นอย่างดี>much
      clauses: 2=in-S
      not: ใคร ก็ตาม ที่ > ก็ตาม ใคร ที่ @word-before-word(ใคร,ก็ตาม) / ใคร ก็ตาม ว่า @word-for-this-sense(ที่,ว่า) / ทุก ใคร ที่ @fixed-expression(ใครก็ตาม)
    covering-every-case.3:
      say: L2 ไม่ว่า=no-matter>whether@whether-or-not-with(ไม่ว่า…หรือไม่) | V2 [ จะ=AUXILIARY ] ชอบ=like | O2 ผลงาน=result:ผลงาน | X2@particle-last(หรือไม่) หรือไม่=or+not _ | S เรา=we | L [ ก็=LINKER ] | V ต้อง=must จ่าย=pay | O [ ตาม=in-accordance-with ] ใบแจ้งหนี้=invoice
      also:
        - S L V O _ L2 V2 O2 X2 / L2 S V2 O2 X2 _ L V O
        - เราต้องจ่ายใบแจ้งหนี้ _ ไม่ว่าจะชอบผลงานหรือไม่ก็ตาม
        - ไม่ว่าจะชอบผลงานหรือไม่ก็ตาม _ เราต้องจ่ายใบแจ้งหนี้
        - ไม่ว่าเราจะชอบผลงานหรือไม่ก็ตาม _ ต้องจ่ายใบแจ้งหนี้
        - ไม่ว่าชอบผลงานหรือไม่ _ เราก็จะต้องจ่ายตามใบแจ้งหนี้
        - เราก็จะต้องจ่ายตามใบแจ้งหนี้ _ ไม่ว่าชอบผลงานหรือไม่
        - ไม่ว่าเราชอบผลงานหรือไม่ _ ก็จะต้องจ่ายตามใบแจ้งหนี้
        - V O _ L2 S V2 O2 X2 ~L
        - V2 O2 X2 _ S L V O ~L2
      not: ไม่ว่า จะ ชอบ ผลงาน หรือไม่ > ไม่ว่า หรือไม่ จะ ชอบ ผลงาน / หรือไม่ จะ ชอบ ผลงาน ไม่ว่า @particle-last(หรือไม่) / ไม่ว่า จะ ชอบ ผลงาน @word-needed(หรือไม่)
    covering-every-case.4:
      say: L2 ไม่ว่า=no-matter>wherever@no-matter-with(ไม่ว่า…ที่ไหน) | V2 [ จะ=AUXILIARY ] ไป=go | P2 ที่ไหน=wherever:ที่ไหน _ | S มีอา=mia | L [ ก็=LINKER ] | V พก=take:พก | O สมุดวาดภาพ=sketchbook กับ=with>and ดินสอ=pencil สองสาม=a-few แท่ง=CLASSIFIER
      also:
        - S L V O _ L2 V2 P2 / L2 S V2 P2 _ L V O
        - ไม่ว่าจะไปที่ไหน _ มีอาก็พกดินสอสองสามแท่งกับสมุดวาดภาพ
        - ไม่ว่ามีอาจะไปที่ไหน _ ก็พกดินสอสองสามแท่งกับสมุดวาดภาพ
        - มีอาพกดินสอสองสามแท่งกับสมุดวาดภาพ _ ไม่ว่าจะไปที่ไหน
        - มีอาไปที่ไหนก็พกสมุดวาดภาพกับดินสอสองสามแท่ง
        - S L2 V2 P2 L V O
        - ไม่ว่าไปที่ไหน _ มีอาก็จะพกสมุดวาดภาพกับดินสอสองสามแท่ง
        - ไม่ว่ามีอาไปที่ไหน _ ก็จะพกสมุดวาดภาพกับดินสอสองสามแท่ง
        - มีอาก็จะพกสมุดวาดภาพกับดินสอสองสามแท่ง _ ไม่ว่าไปที่ไหน
      not: จะ ไป ที่ไหน > ที่ไหน จะ ไป / จะ ที่ไหน ไป @place-after-verb / จะ ไป @word-needed(ที่ไหน)
    covering-every-case.5:
      say: L2 ไม่ว่า=no-matter>whichever@no-matter-with(ไม่ว่า…ไหน) | V2 [ จะ=AUXILIARY ] เลือก=choose | O2 แผนการเดินทาง=itinerary ไหน=whichever:ไหน _ | S [ คุณ=you ] | L [ ก็=LINKER ] | V จะได้=FUTURE พัก=stay:พัก>spend-time | P บน=on คาบสมุทร=peninsula | T@duration-after-verb สอง=two คืน=night | X [ ครับ=POLITE ]
      also:
        - (L2 V2 O2 _ S / L2 S V2 O2) L V (P T) X / S L V (P T) (X L2-V2-O2)
        - V P T _ L2 S V2 O2 X ~L
    story.1:
      say: S โอมาร์=omar | V สัญญา=promise | R กับ=with ลูกสาว=daughter | L2 ว่า=that-clause | V2 จะ=FUTURE เล่น=play-music | O2 กีตาร์=guitar | P2 ใน=in>at งานเลี้ยง=party ของเธอ=her _ | L3 ไม่ว่า=no-matter>whatever | S3 อะไร=anything>whatever | V3 จะ=AUXILIARY เกิดขึ้น=happen
      clauses: 2=O 3=under-2
    story.2:
      say: T วัน=day นั้น=that _ | L2 ไม่ว่า=no-matter | V2 จะ=AUXILIARY ค้นหา=search | M2 แค่ไหน=how:แค่ไหน _ | S เขา=he | L ก็=LINKER | V หา=look-for>find | O กีตาร์=guitar | Vb@result-after-verb ไม่=not เจอ=find
    story.3:
      say: L2 ไม่ว่า=no-matter>whether | S2 คุณ=you | V2 จะ=AUXILIARY มี=have | O2 เครื่องดนตรี=instrument | X2@particle-last(หรือไม่) หรือไม่=or+not _ | S เด็ก=child สิบ=ten คน=CLASSIFIER | L ก็=LINKER | V รอ=wait>expect ดู=watch | O คอนเสิร์ต=concert | X อยู่=PROGRESSIVE | Xb นะ=SOFTENER
    story.4:
      say: S เขา=he | V แจก=hand-out | O หม้อ=pot กับ=with>and ช้อน=spoon ไม้=wooden _ | L2 แล้ว=then:แล้ว>and | S2 คอนเสิร์ต=concert ด้นสด=spontaneous:ด้นสด ครั้ง=CLASSIFIER นั้น=that | L2b ก็=LINKER | V2 ประสบความสำเร็จ=succeed>success | M2 อย่าง=ADVERBIAL น่าอัศจรรย์=phenomenal
      clauses: 2=main
    story.5:
      say: S นี่=this:นี่>that | V เป็น=be | C สิ่ง=thing ที่=RELATIVE ดี=good ที่สุด=most | L2 เท่าที่=RELATIVE | T2 เคย=ever | V2 ออก=out มา=come | P2 จาก=from หม้อ=pot ของคุณ=your | X เลย=EMPHASIS
      clauses: 2=in-C
  questions:
    - ปัญหาของโอมาร์คืออะไร | หากีตาร์ไม่เจอ | เจ็บมือ | ลืมเพลง
    - เด็กๆ เอาหม้อไปทำอะไร | เล่นดนตรี | ต้มซุป | ต่อเป็นหอคอย

hindsight:
  title: มองย้อนกลับไป
  patterns:
    another-present:
      name: สมมุติว่าถ้าอดีตต่างไป วันนี้จะเป็นอย่างไร
      shape: ถ้า S V ป่านนี้ S ก็ คง+V
      notes: mixed-condition unreal-result-with(คง) time-from-context
    deducing-the-past:
      name: สันนิษฐานว่าเกิดอะไรขึ้น
      shape:
        - S ต้อง+V ไปแล้ว แน่ๆ
        - S อาจจะ+V ไปแล้ว
        - S ไม่มีทาง V
      notes: past-deduction-with(ต้อง…แน่ๆ) possibility-with(อาจจะ) time-from-context
  sentences:
    another-present.1:
      say: L2 ถ้า=if | T2 เมื่อคืน=last-night | S2 [ ผม=i:ผม ] | V2 ชาร์จ=charge-battery | O2 โทรศัพท์=phone _ | T ป่านนี้=now:ป่านนี้@mixed-condition | S เรา=we | L [ ก็=then:ก็ ] | V คง=probably+CONDITIONAL ไม่=not หลงทาง=lost
      also: (L2 T2 S2 V2 O2 / T2 L2 S2 V2 O2 / L2 S2 V2 O2 T2) _ T S L V / T S L V _ L2 (T2 S2-V2-O2)
      not: ก็ คง ไม่ หลงทาง > ก็ ไม่ คง หลงทาง @word-before-word(คง,ไม่) / ก็ คง ไม่ เป็น หลงทาง @word-not-needed(เป็น) / คง ก็ ไม่ หลงทาง @word-before-word(ก็,คง)
    another-present.2:
      say: L2 ถ้า=if | S2 [ เธอ=you:เธอ ] | V2 ใส่=wear | O2 รองเท้า=shoe [ ที่=RELATIVE ] ดีกว่านี้=good+more _ | T ตอนนี้=now@mixed-condition | S เท้า=foot | L [ ก็=then:ก็ ] | V คง=probably+CONDITIONAL ไม่=not พอง=blister:พอง
      also:
        - T S L V _ L2 S2 V2 O2 / L2 S2 V2 O2 _ S L V T / L2 V2 O2 _ T S S2 L V
        - L2 S2 V2 O2 _ S T L V
        - S L V T _ L2 S2 V2 O2
      not: เท้า ก็ คง ไม่ > ก็ เท้า คง ไม่ @linker-after-subject / เท้า ก็ ไม่ คง @word-before-word(คง,ไม่) / เท้า ก็ คง อย่า @word-for-this-sense(ไม่,อย่า)
    another-present.3:
      say: L2 ถ้า=if | S2 [ เขา=he ] | V2 ฝึกงาน=apprenticeship:ฝึกงาน | V2b@result-after-verb จนจบ=until+finish _ | T ป่านนี้=now:ป่านนี้>today@mixed-condition | S เขา=he | V คง=probably+CONDITIONAL เป็น=be | C ช่างไม้=carpenter | X [ ไปแล้ว=already:ไปแล้ว ]
      also:
        - T S V C X _ L2 S2 V2 V2b
        - L2 S V2 V2b _ T V C X
        - L2 S2 V2 V2b _ S V C X T
        - L2 S2 V2 V2b _ S V C X ~T
      not: คง เป็น ช่างไม้ > เป็น คง ช่างไม้ @helper-before-verb / คง ช่างไม้ @word-needed(เป็น) / คง อยู่ ช่างไม้ @word-for-this-sense(เป็น,อยู่)
    another-present.4:
      say: L2 ถ้า=if | V2 ไม่=not ผลาญ=squander | O2 มรดก=inheritance _ | T [ ป่านนี้=now:ป่านนี้@mixed-condition ] | S พวกเขา=they | X คง=probably+CONDITIONAL | Tb ยัง=still | V เป็นเจ้าของ=own-verb | O สวนผลไม้=orchard | Xb [ อยู่=DURATIVE ]
      also:
        - T S X Tb V O Xb _ L2 V2 O2 / L2 S V2 O2 _ T X Tb V O Xb
        - L2 V2 O2 _ T S Tb X V O Xb / L2 S V2 O2 _ T Tb X V O Xb
        - S L2 V2 O2 _ T X Tb V O Xb
    another-present.5:
      say: L2 ถ้า=if | S2 พ่อแม่=parent | V2 ไม่ได้=not:ไม่ได้+PAST เสียสละ=sacrifice-verb | M2 [ มาก=much ] ขนาดนั้น=so-degree _ | T วันนี้=today@mixed-condition | S ซาร่า=sara | V จะ=CONDITIONAL [ ได้=get ] เป็น=be | C หมอ=doctor | X ไหม=QUESTION
      also:
        - (T S V C / S V C T) X _ L2 S2 V2 M2 / L2 S2 V2 M2 _ S V C T X
        - L2 S2 S V2 M2 _ T V C X
        - L2 S2 V2 M2 _ S V C X T
    deducing-the-past.1:
      say: V ต้อง=must-deduction:ต้อง@past-deduction-with(ต้อง…แน่ๆ) มี=exist | O คน=person>someone | Vb กิน=eat | Ob เค้ก=cake | X [ ไป=PAST ] [ แน่ๆ=certain:แน่ๆ+EMPHASIS ] _ | L2 เพราะ=because | V2 [ มี=exist ] | O2 เศษขนม=crumb | P2 เต็มไปหมด=everywhere:เต็มไปหมด
      also:
        - V O Vb Ob X _ L2 O2 V2 P2
        - V O Vb Ob X _ L2 O2 P2 ~V2
        - Ob V O Vb X _ L2 V2 O2 P2
      not: ต้อง มี คน กิน > มี ต้อง คน กิน @helper-before-verb / ควร มี คน กิน @word-for-this-sense(ต้อง,ควร) / ต้อง คน มี กิน @existing-thing-after-verb
    deducing-the-past.2:
      say: S หนังสือเดินทาง=passport [ ของพี่=your:ของพี่@kin-term-as-pronoun(พี่) ] | V ไม่มีทาง=can+not@deduction-with(ไม่มีทาง) หมดอายุ=expire _ | L2 เพราะ=because | S2 [ พี่=you:พี่@kin-term-as-pronoun(พี่) ] | T2 เพิ่ง=just>only | V2 ต่ออายุ=renew | T2b [ เมื่อ=at:เมื่อ ] ปี=year ที่แล้ว=last-previous
      also:
        - S V _ L2 T2b S2 T2 V2
        - หนังสือเดินทางพี่ไม่มีทางหมดอายุ _ เพราะเพิ่งต่ออายุเมื่อปีที่แล้ว
    deducing-the-past.3:
      say: S [ ผม=i:ผม ] | V อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] วาง=put>misplace | O ใบเสร็จ=receipt | M ผิดที่=misplace+PART | L2 ตอน=while:ตอน | V2 เก็บกวาด=tidy-verb | O2 ห้องทำงาน=office:ห้องทำงาน
      also:
        - L2 V2 O2 _ S V O M / L2 S V2 O2 _ V O M
        - V O M L2 S V2 O2
      not: อาจ จะ วาง > จะ อาจ วาง @word-before-word(อาจ,จะ) / อาจ จะ เป็น วาง @word-not-needed(เป็น) / วาง อาจ จะ @helper-before-verb
    deducing-the-past.4:
      say: S ฮีตเตอร์=radiator | C เย็น=cold _ | L2 แสดงว่า=so:แสดงว่า | S2 ระบบทำความร้อน=heating:ระบบทำความร้อน | V2 คง=must-deduction:คง@past-deduction-with(คง) ดับ=stop:ดับ [ ไป=PAST ] | T2 ตอน=during:ตอน กลางคืน=night:กลางคืน
      clauses: 2=main
      also:
        - S C _ L2 T2 S2 V2
        - S C _ (T2 S2-V2) ~L2
        - ฮีตเตอร์เย็น _ แสดงว่าระบบทำความร้อนดับไปตอนกลางคืน
        - S C _ L2 S2 T2 V2
      not: คง ดับ ไป > ดับ ไป คง @helper-before-verb / คง เป็น ดับ ไป @word-not-needed(เป็น) / ควร ดับ ไป @word-for-this-sense(คง,ควร)
    deducing-the-past.5:
      say: S นักปีนเขา=mountaineer | V อาจ=may@possibility-with(อาจ) [ จะ=AUXILIARY ] ถอยกลับ=turn-back:ถอยกลับ | X [ ไปแล้ว=already:ไปแล้ว ] _ | M เพราะ=because-of ภูมิประเทศ=terrain ทุรกันดาร=difficult:ทุรกันดาร
      also: M _ S V X
    story.1:
      say: S มีอา=mia | V เจอ=find | O ดอกไวโอเล็ต=violet ช่อ=bouquet:ช่อ หนึ่ง=one | P หน้า=in-front>at ประตู=door สตูดิโอ=studio _ | L2 แต่=but | V2 ไม่=not>none มี=exist | O2 โน้ต=note
      clauses: 2=main
    story.2:
      say: V ต้อง=must-deduction:ต้อง มี=exist | O หนุ่ม=man:หนุ่ม ขี้อาย=timid ที่=RELATIVE แอบชอบ=secretly+like>admirer พี่=you:พี่@kin-term-as-pronoun(พี่) | Vb เอามา=bring วาง=put>leave-behind ไว้=DURATIVE | L@linker-after-verb แล้ว=then:แล้ว>and | Vc@verbs-in-time-order วิ่งหนี=run-away:วิ่งหนี ไป=DIRECTIONAL | X แน่ๆ=certain:แน่ๆ+EMPHASIS
    story.3:
      say: L2 ถ้า=if | S2 พี่=i:พี่@kin-term-as-pronoun(พี่) | V2 มา=come ทำงาน=work>work-noun | T2 ตรงเวลา=on-time _ | T ป่านนี้=now:ป่านนี้ | L ก็=then:ก็ | V คง=probably+CONDITIONAL รู้=know | X แล้ว=already | L3 ว่า=that-clause | V3 เป็น=be | C3 ใคร=who+QUESTION
      clauses: 3=O
    story.4:
      say: S ทั้งคู่=both>they | V คาดเดา=speculate กัน=together:กัน | T ทั้ง=whole>all วัน=day _ | L2 จนกระทั่ง=until:จนกระทั่ง | S2 โอมาร์=omar | V2 พรวดเข้ามา=rush-in | V2b@verbs-in-time-order ตามหา=look-for:ตามหา | O2 ของขวัญ=gift ที่=RELATIVE จะ=FUTURE ให้=give>for ซาร่า=sara
    story.5:
      say: S พี่=i:พี่@kin-term-as-pronoun(พี่) | V ต้อง=must-deduction:ต้อง ลืม=forget>leave-behind | O ดอกไม้=flower | P ไว้=DURATIVE ที่นี่=here | L2 ตอน=while:ตอน | V2 ผูก=tie | O2 เชือกรองเท้า=shoelace | X แน่ๆ=certain:แน่ๆ+EMPHASIS
  questions:
    - ที่จริงดอกไม้ช่อนั้นตั้งใจจะให้ใคร | ซาร่า | มีอา | นีน่า
    - โอมาร์น่าจะวางดอกไม้ลงเพื่อทำอะไร | ผูกเชือกรองเท้า | รับโทรศัพท์ | หากุญแจ

saying-it-briefly:
  title: พูดให้กระชับ
  patterns:
    act-after-act:
      name: เชื่อมการกระทำต่อกันอย่างกระชับ
      shape:
        - เมื่อ V O แล้ว S ก็ V
        - ด้วยความที่ V S จึง V
      notes: after-with(เมื่อ…แล้ว) reason-with(ด้วยความที่) shared-subject
    accompanying-circumstance:
      name: เสริมสิ่งที่เกิดขึ้นพร้อมกัน
      shape:
        - S V พลาง V O
        - S V โดย S V
      notes: accompanying-with(พลาง) accompanying-with(โดย) shared-subject
  sentences:
    act-after-act.1:
      say: L2 เมื่อ=when-link@after-with(เมื่อ…แล้ว) | V2 พินิจพิเคราะห์=scrutinize | O2 สัญญา=contract ทุก=every หน้า=page | X2 [ แล้ว=already ] _ | T ในที่สุด=finally | S คุณโนวัก=ms-novak | L ก็=LINKER | V ลงนาม=sign:ลงนาม
      also:
        - L2 V2 O2 X2 _ S L V T / L2 S V2 O2 X2 _ (T L-V) / T S L V L2 V2 O2 X2
        - S L V T _ L2 V2 O2 X2
        - S V T _ L2 V2 O2 X2 ~L
        - S L2 V2 O2 X2 _ T L V
        - L2 V2 O2 X2 _ S T L V
      not: คุณโนวัก ก็ ลงนาม > ก็ คุณโนวัก ลงนาม @linker-after-subject / คุณโนวัก ลงนาม ก็ @linker-before-verb / ก็ ลงนาม คุณโนวัก @subject-before-verb
    act-after-act.2:
      say: L2 ด้วยความที่=because:ด้วยความที่@reason-with(ด้วยความที่) | V2 โต=grow-up [ มา=DIRECTIONAL ] | P2 ใน=in แคนาดา=canada _ | S ฉัน=i | L จึง=so | C ชิน=accustomed | M กับ=with>to ฤดูหนาว=winter [ ที่=RELATIVE ] ยาวนาน=long:ยาวนาน และ=and หนาวเหน็บ=cold:หนาวเหน็บ
      also:
        - L2 S V2 P2 _ L C M
        - S V2 P2 _ L C M ~L2
        - ด้วยความที่โตมาในแคนาดา _ ฉันจึงชินกับฤดูหนาวที่หนาวเหน็บและยาวนาน
        - S C M _ L2 V2 P2 ~L
        - ด้วยความที่ฉันโตมาในแคนาดา _ จึงชินกับฤดูหนาวที่หนาวเหน็บและยาวนาน
        - ฉันโตมาในแคนาดา _ จึงชินกับฤดูหนาวที่หนาวเหน็บและยาวนาน
        - S L2 V2 P2 _ L C M
    act-after-act.3:
      say: L2 [ พอ=when-link:พอ ] | V2 ปรับปรุง=renovate | O2 ห้องครัว=kitchen | V2b@result-after-verb เสร็จ=finish>renovate@after-with(พอ…เสร็จ) _ | S เรา=we | L ก็=LINKER | V ไม่=not>none เหลือ=remain:เหลือ | O เงิน=money | Vb ซื้อ=buy>for | Ob เฟอร์นิเจอร์=furniture ใหม่=new
      also:
        - L2 S V2 O2 V2b _ L V O Vb Ob
        - L2 S V2 O2 V2b _ O L V Vb Ob
        - S V2 O2 V2b _ L V O Vb Ob ~L2
        - L2 O2 V2 V2b _ S L V O Vb Ob
        - L2 V2 O2 V2b _ O S L V Vb Ob
      not: ปรับปรุง ห้องครัว เสร็จ > เสร็จ ห้องครัว ปรับปรุง @result-after-verb / ปรับปรุง เสร็จ ห้องครัว @word-before-word(ห้องครัว,เสร็จ) / เป็น ปรับปรุง ห้องครัว เสร็จ @word-not-needed(เป็น)
    act-after-act.4:
      say: L2 เมื่อ=when-link@after-with(เมื่อ…แล้ว) | V2 เก็บ=collect:เก็บ | O2 ตัวอย่าง=specimen | M2 [ ได้=can ] เพียงพอ=enough:เพียงพอ | X2 [ แล้ว=already ] _ | S นักวิจัย=researcher | L [ ก็=LINKER ] | V กลับ=return | P ห้องทดลอง=laboratory
      also:
        - L2 S V2 O2 M2 X2 _ L V P / S L V P L2 V2 O2 M2 X2
        - S V2 O2 M2 X2 L V P ~L2
        - S L2 V2 O2 M2 X2 L V P
      not: แล้ว นักวิจัย ก็ กลับ > แล้ว ก็ นักวิจัย กลับ @linker-after-subject / แล้ว _ นักวิจัย กลับ ก็ @linker-before-verb / แล้ว _ กลับ นักวิจัย @subject-before-verb
    act-after-act.5:
      say: L2 [ ด้วยความที่=because:ด้วยความที่@reason-with(ด้วยความที่) ] | V2 เคย=ever ถูก=PASSIVE โกง=cheat-swindle | T2 ครั้งหนึ่ง=once:ครั้งหนึ่ง _ | T ตอนนี้=now | S ทอม=tom | L จึง=so | V ระแวง=wary | O ข้อเสนอ=offer-noun [ ที่=RELATIVE ] ราคาถูก=cheap:ราคาถูก ผิดปกติ=unusually
      also:
        - L2 S V2 T2 _ T L V O / L2 T2 V2 _ T S L V O
        - L2 V2 T2 _ S L V O T
        - L2 S V2 T2 _ L V O T
        - L2 T2 S V2 _ T L V O
        - T S V O _ L2 V2 T2 ~L
    accompanying-circumstance.1:
      say: S ลีโอ=leo | V วิ่ง=run | P ไปตาม=along:ไปตาม ชานชาลา=platform _ | L2 [ โดย=with:โดย@accompanying-with(โดย) ] | S2 มือ=hand ข้างหนึ่ง=one:ข้างหนึ่ง | V2 กำ=clutch | O2 ตั๋ว=ticket | X2 [ ไว้=DURATIVE@lasting-state(ไว้) ]
      also:
        - S V P _ L2 V2 O2 X2 S2
        - S V2 O2 X2 S2 V P ~L2
      not: กำ ตั๋ว ไว้ > ไว้ กำ ตั๋ว @marker-after-verb(ไว้) / กำ ไว้ ตั๋ว @word-before-word(ตั๋ว,ไว้) / เป็น กำ ตั๋ว ไว้ @word-not-needed(เป็น)
    accompanying-circumstance.2:
      say: S เรา=we | V รอ=wait | O รถเมล์=bus [ เที่ยว=CLASSIFIER ] สุดท้าย=last _ | L2 [ โดยที่=with:โดยที่@accompanying-with(โดยที่) ] | S2 นิ้ว=finger | C2 ชา=numb | M2 เพราะ=because-of ความหนาว=cold-noun
    accompanying-circumstance.3:
      say: S เพื่อน=friend สูงอายุ=elderly สอง=two คน=CLASSIFIER | V นั่ง=sit | P [ อยู่=PROGRESSIVE ] ใน=in สวน=garden _ | L2 [ พลาง=while:พลาง@accompanying-with(พลาง) ] | V2 รำลึกถึง=reminisce+about | O2 วัยหนุ่ม=youth:วัยหนุ่ม
      also: S V V2 O2 P
      not: พลาง รำลึกถึง > รำลึกถึง พลาง @linker-first / พลาง การ รำลึกถึง @plain-verb-with(พลาง) / พลาง เป็น รำลึกถึง @word-not-needed(เป็น)
    accompanying-circumstance.4:
      say: S ผม=i:ผม | V ไม่=not มีสมาธิ=concentrate | Vb ทำงาน=work>work-noun _ | L2 เวลา=while:เวลา>with@accompanying-with(เวลา) | S2 [ มี=exist ] รถ=car | V2 บีบแตร=honk [ อยู่=PROGRESSIVE ] | P2 นอก=outside-of หน้าต่าง=window
      also: L2 S2 V2 P2 _ S (V Vb) / S Vb V _ L2 S2 V2 P2
    accompanying-circumstance.5:
      say: S ผู้โดยสาร=passenger | V ลงจาก=leave:ลงจาก | P รถไฟ=train [ ที่=RELATIVE ] อบอ้าว=stuffy:อบอ้าว _ | L2 พลาง=while:พลาง@accompanying-with(พลาง) | V2 บ่น=grumble | O2 เรื่อง=about:เรื่อง ความล่าช้า=delay [ อัน=RELATIVE ] ยาวนาน=long:ยาวนาน
      also:
        - S V2 O2 _ L2 V P
        - ผู้โดยสารลงจากรถไฟอันอบอ้าว _ พลางบ่นเรื่องความล่าช้าที่ยาวนาน
      not: พลาง บ่น > พลาง การ บ่น @plain-verb-with(พลาง) / พลาง เป็น บ่น @word-not-needed(เป็น) / พลาง ว่า บ่น @word-not-needed(ว่า)
    story.1:
      say: L2 เมื่อ=when-link | V2 ปิด=close | O2 ร้าน=restaurant:ร้าน | T2 ใน=in คืน=night นั้น=that | X2 แล้ว=already _ | S ทอม=tom | V ได้ยิน=hear | O เสียง=noise อะไรบางอย่าง=something:อะไรบางอย่าง | Vb ดังกรอบแกรบ=rustle | P อยู่=PROGRESSIVE ท่ามกลาง=among กองกล่อง=box:กองกล่อง
    story.2:
      say: S เขา=he | V ย่อง=creep | P ไปทาง=toward ต้นเสียง=noise:ต้นเสียง _ | S2 หัวใจ=heart | V2 เต้นแรง=pound-beat _ | S3 มือ=hand | V3 ถือ=hold | O3 กระทะ=frying-pan
      notes: no-linker-needed
    story.3:
      say: M แทนที่จะ=instead-of เจอ=find ขโมย=thief _ | S เขา=he | V กลับ=CONTRAST เจอ=find | O ลูกแมว=kitten จรจัด=stray | V2 กำลัง=PROGRESSIVE แทะ=gnaw | O2 ขนมปัง=bread ชิ้น=piece หนึ่ง=one
      clauses: 2=in-O
    story.4:
      say: L2 พอ=when-link:พอ | V2 กิน=eat | O2 ปลา=fish ที่=RELATIVE ดี=good ที่สุด=most ของ=of ทอม=tom | V2b@result-after-verb เสร็จ=finish>eat _ | S แขก=guest ตัวน้อย=small:ตัวน้อย | L ก็=LINKER | V หลับ=fall-asleep ไป=DIRECTIONAL | P ใน=in หมวก=hat ของเขา=his
    story.5:
      say: T ทุกวันนี้=now:ทุกวันนี้ | S นักชิม=gourmet ตัว=CLASSIFIER จิ๋ว=tiny | V มา=come รับประทานอาหาร=dine | P ที่นั่น=there | Tb ทุก=every เย็น=evening _ | L2 และ=and | T2 ไม่เคย=never | V2 จ่าย=pay | O2 บิล=bill | X2 เลย=EMPHASIS
      clauses: 2=main
  questions:
    - เสียงนั้นมาจากอะไร | ลูกแมว | ขโมย | เม่น
    - ผู้มาเยือนหลับที่ไหน | ในหมวกของทอม | ในกล่อง | ในกระทะ

reports:
  title: รายงาน
  patterns:
    naming-an-action:
      name: พูดถึงการกระทำในรูปคำนาม
      shape: การ+V O V O
      notes: action-as-noun-with(การ) word-for-this-sense(การ,ความ)
      forms:
        - บูรณะ → การบูรณะ
        - ค้นพบ → การค้นพบ
        - ร่วมมือ → ความร่วมมือ
    formal-links:
      name: เชื่อมความอย่างเป็นทางการ
      shape:
        - เนื่องจาก+M S จึง V
        - ตาม+M S V
        - ในแง่+M S V
      notes: formal-link-with(เนื่องจาก) formal-link-with(ในแง่) manner-first
  sentences:
    naming-an-action.1:
      say: S การ=NOMINALIZER@action-as-noun-with(การ) บูรณะ=restoration:บูรณะ สะพาน=bridge เก่า=old | V [ จะ=FUTURE ] ใช้เวลา=take-time | T@duration-after-verb อย่างน้อย=at-least สอง=two ปี=year
      also:
        - การบูรณะสะพานเก่าอย่างน้อยจะใช้เวลาสองปี
        - การบูรณะสะพานเก่าจะใช้เวลาสองปีอย่างน้อย
        - อย่างน้อยการบูรณะสะพานเก่าจะใช้เวลาสองปี
        - สะพานเก่าจะใช้เวลาบูรณะอย่างน้อยสองปี
        - สะพานเก่าจะใช้เวลาบูรณะสองปีอย่างน้อย
        - สะพานเก่าจะใช้เวลาการบูรณะอย่างน้อยสองปี
        - บูรณะสะพานเก่าจะใช้เวลาอย่างน้อยสองปี
        - จะใช้เวลาบูรณะสะพานเก่าอย่างน้อยสองปี
        - จะใช้เวลาอย่างน้อยสองปีบูรณะสะพานเก่า
      not: การ บูรณะ สะพาน > ความ บูรณะ สะพาน @word-for-this-sense(การ,ความ) / บูรณะ การ สะพาน @word-before-word(การ,บูรณะ) / การ สะพาน บูรณะ @object-after-verb
    naming-an-action.2:
      say: S การ=NOMINALIZER@action-as-noun-with(การ) รื้อถอน=demolish>demolition โรงละคร=theater | V ก่อให้เกิด=provoke | O กระแส=wave:กระแส ร้องเรียน=complaint:ร้องเรียน | P จาก=from ผู้อยู่อาศัย=resident ในพื้นที่=local:ในพื้นที่
      also: การรื้อถอนโรงละครก่อให้เกิดกระแสร้องเรียนของผู้อยู่อาศัยในพื้นที่
      not: การ รื้อถอน > ความ รื้อถอน @word-for-this-sense(การ,ความ) / รื้อถอน การ @word-before-word(การ,รื้อถอน) / การ ของ รื้อถอน @word-not-needed(ของ)
    naming-an-action.3:
      say: S [ การ=NOMINALIZER@action-as-noun-with(การ) ] ตรวจสอบ=examine>inspection อุปกรณ์=equipment เป็นประจำ=regular:เป็นประจำ | V [ ช่วย=help ] ลด=reduce | O โอกาส=likelihood เกิด=happen:เกิด อุบัติเหตุ=accident | M [ ได้=can ] อย่างมาก=substantially
    naming-an-action.4:
      say: S ความร่วมมือ=collaboration ของเรา=our กับ=with มหาวิทยาลัย=university | V นำไปสู่=lead-to | O การ=NOMINALIZER@action-as-noun-with(การ) ค้นพบ=discover>discovery สายพันธุ์=species ใหม่=new
      also: ความร่วมมือกับมหาวิทยาลัยของเรานำไปสู่การค้นพบสายพันธุ์ใหม่
      not: นำไปสู่ การ ค้นพบ > นำไปสู่ ค้นพบ @word-needed(การ) / นำไปสู่ ความ ค้นพบ @word-for-this-sense(การ,ความ) / นำไปสู่ ค้นพบ การ @word-before-word(การ,ค้นพบ)
    naming-an-action.5:
      say: S การ=NOMINALIZER@action-as-noun-with(การ) ระงับ=suspension:ระงับ บริการ=service-transport เรือข้ามฟาก=ferry | V ทำให้=leave-in-state | S2 หลาย=several>a-few หมู่บ้าน=village | V2 ถูก=PASSIVE ตัดขาด=isolated:ตัดขาด | M2 โดยสิ้นเชิง=completely
      also:
        - การระงับบริการเรือข้ามฟากทำให้หลายหมู่บ้านตัดขาดโดยสิ้นเชิง
      clauses: 2=O
    formal-links.1:
      say: M เมื่อคำนึงถึง=in-view-of@formal-link-with(เมื่อคำนึงถึง) ความเสียหาย=damage เชิงโครงสร้าง=structural _ | S ห้องสมุด=library | V [ จะ=FUTURE ] [ ยังคง=remain ] ปิด=closed | T อย่างไม่มีกำหนด=indefinitely
      also:
        - S V T _ M
        - เมื่อคำนึงถึงความเสียหายเชิงโครงสร้าง _ ห้องสมุดยังคงจะปิดอย่างไม่มีกำหนด
        - ห้องสมุดยังคงจะปิดอย่างไม่มีกำหนด _ เมื่อคำนึงถึงความเสียหายเชิงโครงสร้าง
    formal-links.2:
      say: S [ ดิฉัน=i:ดิฉัน ] | V เขียนมา=write:เขียนมา | M ในเรื่อง=with-regard-to:ในเรื่อง@formal-link-with(ในเรื่อง) ใบแจ้งหนี้=invoice | L2 ที่=RELATIVE | S2 คุณ=you | V2 ส่งมา=send:ส่งมา | T2 [ เมื่อ=at:เมื่อ ] สัปดาห์=week ที่แล้ว=last-previous | X [ ค่ะ=POLITE ]
      clauses: 2=in-M
    formal-links.3:
      say: M เนื่องจาก=owing-to@formal-link-with(เนื่องจาก) เหตุขัดข้อง=malfunction ทางเทคนิค=technical _ | S เรา=we | L [ จึง=so ] | V ต้อง=must เลื่อน=postpone | O นัด=appointment [ ของคุณ=your ] | X [ ค่ะ=POLITE ]
      also: S V O (M X)
      not: เนื่องจาก เหตุขัดข้อง ทางเทคนิค > เหตุขัดข้อง ทางเทคนิค เนื่องจาก @word-before-noun(เนื่องจาก) / เพื่อ เหตุขัดข้อง ทางเทคนิค @word-for-this-sense(เนื่องจาก,เพื่อ) / เนื่องจาก ทางเทคนิค เหตุขัดข้อง @adjective-after-noun
    formal-links.4:
      say: M ตาม=in-accordance-with@formal-link-with(ตาม) ระเบียบ=rule:ระเบียบ ใหม่=new _ | S ผู้สมัคร=applicant ทุกคน=everyone>all | V ต้อง=must ผ่าน=meet-satisfy:ผ่าน | O เกณฑ์=criterion เดียวกัน=same
      also:
        - S V O M
        - ตามระเบียบใหม่ _ ผู้สมัครต้องผ่านเกณฑ์เดียวกันทุกคน
      not: ตาม ระเบียบ ใหม่ > ระเบียบ ใหม่ ตาม @word-before-noun(ตาม) / ตาม กับ ระเบียบ ใหม่ @word-not-needed(กับ) / ตาม ใหม่ ระเบียบ @adjective-after-noun
    formal-links.5:
      say: M ในแง่=in-terms-of@formal-link-with(ในแง่) ค่าใช้จ่าย=cost-noun _ | S ความแตกต่าง=difference ระหว่าง=between สอง=two ทางเลือก=option | V [ ถือว่า=consider-regard>be ] | C เล็กน้อยมาก=negligible
      also: S M V C / S V C M
      not: ในแง่ ค่าใช้จ่าย > ค่าใช้จ่าย ในแง่ @word-before-noun(ในแง่) / ในแง่ กับ ค่าใช้จ่าย @word-not-needed(กับ) / แง่ใน ค่าใช้จ่าย @fixed-expression(ในแง่)
    story.1:
      say: S รายงาน=report ของ=of นีน่า=nina | V ชี้=show:ชี้ | L2 ว่า=that-clause | S2 การกำจัด=removal:การกำจัด พืชพรรณ=vegetation ตามธรรมชาติ=wild:ตามธรรมชาติ | C2 เป็นผลเสีย=detrimental | R2 ต่อ=to:ต่อ ผึ้ง=bee ใน=in เมือง=town
      clauses: 2=O
    story.2:
      say: M เมื่อคำนึงถึง=in-view-of ผล=result เหล่านี้=this:เหล่านี้ _ | S ดิฉัน=i:ดิฉัน | V ขอ=ask-request เสนอ=recommend:เสนอ | L2 ให้=let:ให้ | V2 สร้าง=create:สร้าง | O2 ทุ่งหญ้า=meadow | L3 ที่=RELATIVE>where-link | S3 ดอกไม้ป่า=wildflower | V3 งอกงาม=flourish:งอกงาม ได้=can | X ค่ะ=POLITE
      clauses: 2=O 3=in-O2
    story.3:
      say: M เนื่องจาก=owing-to ข้อจำกัด=constraint ทางการเงิน=financial _ | S เทศบาล=town:เทศบาล | L จึง=so | V ทำได้=can:ทำได้ เพียง=only:เพียง | Vb ตั้ง=offer:ตั้ง | O รางวัล=prize | R ให้=give>for สวน=garden ที่=RELATIVE มี=have ผึ้ง=bee มาก=much ที่สุด=most
    story.4:
      say: T หลัง=after:หลัง การตรวจสอบ=inspection สวน=garden สี่สิบ=forty แห่ง=CLASSIFIER อย่าง=ADVERBIAL เป็นระบบ=methodical _ | S กรรมการ=judge-contest | L ก็=LINKER | V ประกาศ=announce | O คำตัดสิน=decision:คำตัดสิน
    story.5:
      say: S ผู้ชนะ=winner | V คือ=be:คือ | C โอมาร์=omar _ | L2 ซึ่ง=RELATIVE | X2 แค่=simply | V2 ลืม=forget | V2b ตัด=cut | O2 หญ้า=grass | T2 มา=PERFECT ตั้งแต่=since เดือน=month เมษายน=april
      clauses: 2=in-C
  questions:
    - ทำไมเทศบาลไม่สร้างทุ่งหญ้า | เงินไม่พอ | ที่ดินไม่พอ | ไม่เชื่อรายงาน
    - ทำไมโอมาร์ถึงชนะ | เขาไม่ได้ตัดหญ้า | เขาปลูกกุหลาบ | เขาซื้อผึ้งมาเลี้ยง

careful-claims:
  title: พูดอย่างรัดกุม
  patterns:
    tendencies-and-appearances:
      name: บอกแนวโน้มและสิ่งที่ดูเหมือนจะเป็น
      shape:
        - S มักจะ+V
        - S มีแนวโน้มจะ+V
        - S ดูเหมือนจะ+V
      notes: tendency-with(มักจะ) seeming-with(ดูเหมือนจะ) helper-before-verb
    partial-denial:
      name: ปฏิเสธเพียงบางส่วน
      shape:
        - S ไม่ได้+V เสมอไป
        - ไม่ใช่ ว่า S V
      notes: partial-denial-with(ไม่ได้…เสมอไป) partial-denial-with(ไม่ใช่ว่า)
  sentences:
    tendencies-and-appearances.1:
      say: S คน=people:คน [ ที่=RELATIVE ] ทำงาน=work>job นั่งโต๊ะ=sedentary:นั่งโต๊ะ | V มัก=tend@tendency-with(มัก) [ จะ=AUXILIARY ] | Vb [ มีอาการ=suffer:มีอาการ ] | O ปวดหลัง=pain+back-body และ=and อ่อนเพลีย=fatigue:อ่อนเพลีย
      also:
        - คนที่ทำงานนั่งโต๊ะมักจะมีอาการอ่อนเพลียและปวดหลัง
        - คนที่นั่งโต๊ะทำงานมักจะมีอาการปวดหลังและอ่อนเพลีย
        - คนที่นั่งโต๊ะทำงานมักจะมีอาการอ่อนเพลียและปวดหลัง
      not: มัก จะ มีอาการ > จะ มัก มีอาการ @word-before-word(มัก,จะ) / มีอาการ มัก จะ @helper-before-verb / มัก ถึง มีอาการ @word-not-needed(ถึง)
    tendencies-and-appearances.2:
      say: S ยา=medicine [ ตัว=CLASSIFIER ] ใหม่=new | V ดูเหมือน=seem@seeming-with(ดูเหมือน) | Vb [ จะ=AUXILIARY ] บรรเทา=alleviate | O ความเจ็บปวด=pain | L2 โดย=by>without | V2 ไม่=not>without ทำให้เกิด=cause | O2 ผลข้างเคียง=side-effect ร้ายแรง=serious
      also: V S Vb O L2 V2 O2
      not: ดูเหมือน จะ บรรเทา > จะ บรรเทา ดูเหมือน @helper-before-verb / ปรากฏตัว จะ บรรเทา @word-for-this-sense(ดูเหมือน,ปรากฏตัว) / ดูเหมือน บรรเทา จะ @word-before-word(จะ,บรรเทา)
    tendencies-and-appearances.3:
      say: S [ ฉัน=i ] | V มัก=tend@tendency-with(มัก) [ จะ=AUXILIARY ] | Vb เชื่อ=trust:เชื่อ | O สัญชาตญาณ=intuition | L2 เวลา=when-link:เวลา | V2 ต้อง=must ตัดสินใจ=decide | M2 เร็วๆ=quickly
      also:
        - L2 V2 M2 _ S V Vb O / L2 S V2 M2 _ V Vb O
        - V Vb O L2 S V2 M2
        - ฉันมักเชื่อสัญชาตญาณเวลาจะต้องตัดสินใจเร็วๆ
        - เวลาจะต้องตัดสินใจเร็วๆ _ ฉันมักเชื่อสัญชาตญาณ
      not: ฉัน มัก จะ เชื่อ > มัก ฉัน จะ เชื่อ @subject-before-verb / ฉัน เชื่อ มัก @helper-before-verb / ฉัน เป็น มัก จะ เชื่อ @word-not-needed(เป็น)
    tendencies-and-appearances.4:
      say: S ภาพเขียน=painting นี้=this | V ดูเหมือน=seem@seeming-with(ดูเหมือน) | Vb [ จะ=AUXILIARY ] แสดงภาพ=portray:แสดงภาพ | O ครอบครัว=family ชาวนา=peasant | L2 [ ที่=RELATIVE ] | V2 [ กำลัง=PROGRESSIVE ] กลับ=return | P2 จาก=from ทุ่งนา=field
      clauses: 2=in-O
      also: V S Vb O L2 V2 P2
    tendencies-and-appearances.5:
      say: S นักเรียน=student:นักเรียน | V มีแนวโน้ม=likely:มีแนวโน้ม@tendency-with(มีแนวโน้ม) | Vb [ จะ=AUXILIARY ] ฝันกลางวัน=daydream | M มากขึ้น=more _ | L2 เมื่อ=when-link | S2 บทเรียน=lesson | C2 ยาว=long และ=and จำเจ=monotonous
      also:
        - L2 S2 C2 _ S V Vb M
        - นักเรียนมีแนวโน้มจะฝันกลางวันมากขึ้น _ เมื่อบทเรียนจำเจและยาว
        - เมื่อบทเรียนจำเจและยาว _ นักเรียนมีแนวโน้มจะฝันกลางวันมากขึ้น
        - นักเรียนจะมีแนวโน้มฝันกลางวันมากขึ้น _ เมื่อบทเรียนยาวและจำเจ
        - เมื่อบทเรียนยาวและจำเจ _ นักเรียนจะมีแนวโน้มฝันกลางวันมากขึ้น
        - นักเรียนจะมีแนวโน้มฝันกลางวันมากขึ้น _ เมื่อบทเรียนจำเจและยาว
        - เมื่อบทเรียนจำเจและยาว _ นักเรียนจะมีแนวโน้มฝันกลางวันมากขึ้น
    partial-denial.1:
      say: S วัสดุ=material ราคาแพง=expensive:ราคาแพง | C ไม่ได้=not:ไม่ได้ ทนทาน=durable | M กว่า=than [ วัสดุ=material ] ราคาถูก=cheap:ราคาถูก | X@particle-last(เสมอไป) เสมอไป=necessarily@partial-denial-with(ไม่ได้…เสมอไป)
      not: ไม่ได้ ทนทาน > ทนทาน ไม่ได้ @negation-before-denied / ไม่ได้ เป็น ทนทาน @adjective-is-verb / ไม่มี ทนทาน @word-for-this-sense(ไม่ได้,ไม่มี)
    partial-denial.2:
      say: V ไม่ใช่=not+be@partial-denial-with(ไม่ใช่ว่า) | L2 [ ว่า=that-clause ] | S2 ฉัน=i | V2 มองคนในแง่ร้าย=cynical _ | S3 [ ฉัน=i ] | X3 แค่=simply | V3 ต้องการ=need | O3 หลักฐาน=evidence [ ที่=RELATIVE ] น่าเชื่อถือ=credible
      clauses: 2=C 3=main
      also:
        - S3 X3 V3 O3 _ V L2 S2 V2
        - V L2 S2 V2 _ S3 V3 X3 O3
        - S2 V L2 V2 _ S3 (X3 V3) O3
      not: ไม่ใช่ ว่า > ไม่มี ว่า @word-for-this-sense(ไม่ใช่,ไม่มี) / ว่า ไม่ใช่ @word-before-word(ไม่ใช่,ว่า) / ไม่เป็น ว่า @fixed-expression(ไม่ใช่ว่า)
    partial-denial.3:
      say: X ไม่ใช่=not+be@partial-denial-with(ไม่ใช่ว่า) [ ว่า=that-clause ] | S ทุกอย่าง=everything | L2 ที่=RELATIVE | S2 บริษัท=company | V2 ทำ=do ได้=can | M2 ตามกฎหมาย=legally | C จะ=AUXILIARY ถูกจริยธรรม=ethical:ถูกจริยธรรม
      clauses: 2=in-S
      also:
        - S L2 S2 V2 M2 _ X C
        - ไม่ใช่ว่าทุกอย่างที่บริษัททำได้ตามกฎหมายถูกจริยธรรม
        - ไม่ใช่ว่าทุกอย่างที่บริษัททำตามกฎหมายได้จะถูกจริยธรรม
    partial-denial.4:
      say: S เรา=we | T [ ยัง=still ] | V ไม่=not ปักใจเชื่อ=convinced:ปักใจเชื่อ | M เสียทีเดียว=entirely:เสียทีเดียว@partial-denial-with(ไม่…เสียทีเดียว) | L2 ว่า=that-clause | S2 ข้อดี=advantage | V2 มีน้ำหนักกว่า=outweigh | O2 ข้อเสีย=drawback
      clauses: 2=O
      also: S T V L2 S2 V2 O2 M
    partial-denial.5:
      say: S ผู้เชี่ยวชาญ=expert ที่=RELATIVE รอบรู้=knowledgeable ที่สุด=most | V ไม่ได้=not:ไม่ได้ เป็น=be | C ครู=teacher ที่=RELATIVE ดี=good ที่สุด=most | X@particle-last(เสมอไป) เสมอไป=always:เสมอไป@partial-denial-with(ไม่ได้…เสมอไป)
      not: ไม่ได้ เป็น ครู > เป็น ไม่ได้ ครู @negation-before-verb / ไม่ได้ คือ ครู @word-for-this-sense(เป็น,คือ) / ไม่มี เป็น ครู @word-for-this-sense(ไม่ได้,ไม่มี)
    story.1:
      say: M ด้วย=with:ด้วย ความ=NOMINALIZER หวั่นใจ=apprehensive _ | S ลีโอ=leo | V ขอ=ask-request | O ความเห็น=opinion ที่=RELATIVE ตรงไปตรงมา=candid | R จาก=from ซาร่า=sara _ | Mb เกี่ยวกับ=about บท=chapter แรก=first ของ=of นิยาย=novel ที่=RELATIVE เขา=he เขียน=write
    story.2:
      say: V ไม่ใช่=not+be | L2 ว่า=that-clause | S2 บท=chapter นี้=this | C2 แย่=bad | X นะ=SOFTENER _ | L3 แต่=but | S3 นางเอก=heroine ของเธอ=your:ของเธอ | V3 มัก=tend จะ=AUXILIARY | C3 ประชดประชัน=sarcastic เหลือเกิน=terribly
      clauses: 2=C 3=main
    story.3:
      say: S นั่น=that:นั่น | V ไม่ได้=not:ไม่ได้ เป็น=be | C ข้อบกพร่อง=flaw | X@particle-last(เสมอไป) เสมอไป=necessarily | Xb หรอก=SOFTENER _ | L2 เพราะ=because | S2 นางเอก=heroine>she | L2b ก็=LINKER | V2 ช่วยชีวิต=save | O2 คน=person>life | T2 ทุก=every วัน=day | X2 ด้วย=also
    story.4:
      say: S ซาร่า=sara | V อ่าน=read ต่อ=continue:ต่อ _ | L2 และ=and | V2 พบ=discover:พบ | L3 ว่า=that-clause | S3 นางเอก=heroine | V3 มี=have | O3 สามี=husband ขี้ลืม=forgetful ที่=RELATIVE เล่น=play-music กีตาร์=guitar
      clauses: 2=main 3=O2
    story.5:
      say: X คิดดูอีกที=on-reflection:คิดดูอีกที _ | S นางเอก=heroine>she | V ดู=seem:ดู จะ=AUXILIARY เป็น=be | C ผู้หญิง=woman ที่=RELATIVE ช่างสังเกต=perceptive มาก=very _ และ=and มี=have ความอดทน=patience มหาศาล=immense
  questions:
    - ตอนแรกซาร่าติเรื่องอะไร | นางเอกชอบประชด | เรื่องดำเนินช้า | บทบรรยายยาวเกินไป
    - ทำไมซาร่าถึงเปลี่ยนใจ | เธอรู้ว่านางเอกคือตัวเธอเอง | ลีโอเขียนบทนั้นใหม่ | โอมาร์ชมหนังสือเล่มนั้น

negotiating:
  title: เจรจาต่อรอง
  patterns:
    setting-terms:
      name: กำหนดเงื่อนไขของข้อตกลง
      shape:
        - S จะ+V โดยมีเงื่อนไขว่า S ต้อง+V
        - S จะ+V ขอเพียง S V
      notes: provided-with(โดยมีเงื่อนไขว่า) provided-with(ขอเพียง) clause-after-main
    taking-precautions:
      name: กันไว้ก่อน
      shape:
        - V O ไว้ เผื่อ S V
        - S ต้อง+V ไม่อย่างนั้น S จะ+V
      notes: in-case-with(เผื่อ) otherwise-with(ไม่อย่างนั้น) word-for-this-sense(เผื่อ,เพื่อ)
  sentences:
    setting-terms.1:
      say: S เรา=we | V [ จะ=FUTURE ] เซ็น=sign | O สัญญา=contract _ | L2 โดยมีเงื่อนไข=on-condition-that:โดยมีเงื่อนไข@provided-with(โดยมีเงื่อนไขว่า) ว่า=that-clause | S2 คุณ=you | V2 [ ต้อง=must ] ซ่อม=repair | O2 ระบบประปา=plumbing | X [ ค่ะ=POLITE ]
      also:
        - S V O X _ L2 S2 V2 O2
        - เราเซ็นสัญญา _ โดยมีเงื่อนไขว่าคุณจะต้องซ่อมระบบประปาค่ะ
        - เราเซ็นสัญญาค่ะ _ โดยมีเงื่อนไขว่าคุณจะต้องซ่อมระบบประปา
        - เราจะเซ็นสัญญานั้น _ โดยมีเงื่อนไขว่าคุณต้องซ่อมระบบประปาค่ะ
        - เราจะเซ็นสัญญานั้นค่ะ _ โดยมีเงื่อนไขว่าคุณต้องซ่อมระบบประปา
      not: โดยมีเงื่อนไข ว่า > ว่า โดยมีเงื่อนไข / บน โดยมีเงื่อนไข ว่า / โดยมีเงื่อนไข นั้น @fixed-expression(โดยมีเงื่อนไขว่า)
    setting-terms.2:
      say: S ฉัน=i | V [ จะ=FUTURE ] แลก=swap | O กะ=shift | M กับ=with เธอ=you:เธอ _ | L2 ขอเพียง=provided-that@provided-with(ขอเพียง) | S2 [ เธอ=you:เธอ ] | V2 บอก=tell | R2 ผู้จัดการ=manager | T2 ล่วงหน้า=beforehand
      also: L2 S2 V2 R2 T2 _ S V O M
      not: ขอเพียง เธอ บอก > เธอ บอก ขอเพียง @linker-first / ขอเพียง ของ เธอ บอก @word-not-needed(ของ) / จัดหา เธอ บอก @provided-with(ขอเพียง)
    setting-terms.3:
      say: S ผู้เยี่ยมชม=visitor:ผู้เยี่ยมชม | V เข้า=enter | P ห้องทดลอง=laboratory | Vb ได้=may-allowed _ | L2 โดยมีเงื่อนไขว่า=on-condition-that@provided-with(โดยมีเงื่อนไขว่า) | V2 [ ต้อง=must ] ปฏิบัติตาม=comply | O2 กฎ=rule ความปลอดภัย=safety
      also:
        - P S V Vb _ L2 V2 O2
    setting-terms.4:
      say: S เธอ=she | V [ ทำพินัยกรรม=bequeath:ทำพินัยกรรม ] ยก=give:ยก | O บ้าน=house | R ให้=give>to เทศบาล=town:เทศบาล _ | L2 โดยมีเงื่อนไขว่า=on-condition-that@provided-with(โดยมีเงื่อนไขว่า) | V2 ต้อง=must ใช้=use เป็น=be>become | C2 ห้องสมุด=library
      also:
        - เธอทำพินัยกรรมยกบ้านให้เทศบาล _ โดยมีเงื่อนไขว่าต้องเป็นห้องสมุด
        - เธอทำพินัยกรรมยกบ้านให้เทศบาล _ โดยมีเงื่อนไขว่าใช้เป็นห้องสมุด
      not: โดยมีเงื่อนไขว่า ต้อง ใช้ > ต้อง ใช้ โดยมีเงื่อนไขว่า / ต้อง โดยมีเงื่อนไขว่า ใช้ @linker-first / โดยมีเงื่อนไขว่า ใช้ ต้อง @helper-before-verb
    setting-terms.5:
      say: S ธนาคาร=bank | V [ จะ=FUTURE ] ให้ทุน=finance-verb | O โครงการ=project _ | L2 ขอเพียง=provided-that@provided-with(ขอเพียง) | V2 [ มี=exist ] | O2 วิศวกร=engineer [ ที่=RELATIVE ] มีประสบการณ์=experienced | V2b กำกับดูแล=oversee
      also: L2 V2 O2 V2b _ S V O / S V _ L2 V2 O2 V2b O / L2 V2 O2 V2b O _ S V
    taking-precautions.1:
      say: V เก็บ=keep+IMPERATIVE | O สำเนา=copy ข้อตกลง=agreement | X ไว้=DURATIVE | Xb [ นะคะ=POLITE ] _ | L2 เผื่อ=in-case@in-case-with(เผื่อ) | S2 ผู้รับเหมา=contractor | V2 เปลี่ยนใจ=change-mind
      also: V O X _ L2 S2 V2 Xb / L2 S2 V2 _ V O X Xb
      not: เผื่อ ผู้รับเหมา เปลี่ยนใจ > เพื่อ ผู้รับเหมา เปลี่ยนใจ @word-for-this-sense(เผื่อ,เพื่อ) / ผู้รับเหมา เปลี่ยนใจ เผื่อ @linker-first / ใน เผื่อ ผู้รับเหมา เปลี่ยนใจ @word-not-needed(ใน)
    taking-precautions.2:
      say: S เรา=we | V ต้อง=must ยืนยัน=confirm | O การจอง=booking | T วันนี้=today _ | L2 ไม่อย่างนั้น=otherwise@otherwise-with(ไม่อย่างนั้น) | S2 [ เรา=we ] | V2 [ จะ=FUTURE ] เสีย=forfeit:เสีย | O2 เงินมัดจำ=deposit
      clauses: 2=main
      also:
        - T S V O _ L2 S2 V2 O2
        - S V O T _ L2 V2 O2 ~S2
        - V O T _ L2 S V2 O2 ~S2
        - T V O _ L2 S V2 O2 ~S2
        - เราจะต้องยืนยันการจองวันนี้ _ ไม่อย่างนั้นเราเสียเงินมัดจำ
      not: ไม่อย่างนั้น เรา จะ > เรา จะ ไม่อย่างนั้น / เรา ไม่อย่างนั้น จะ @linker-between-clauses / อย่างอื่น เรา จะ @word-for-this-sense(ไม่อย่างนั้น,อย่างอื่น)
    taking-precautions.3:
      say: S [ ฉัน=i ] | V เอา=take>bring | O ตัวอย่าง=sample | Vb มา=DIRECTIONAL>bring | M สองสาม=a-few ชิ้น=CLASSIFIER _ | L2 เผื่อ=in-case@in-case-with(เผื่อ) | S2 ลูกค้า=client | V2 อยาก=want เปรียบเทียบ=compare | O2 สี=color
      also: S V O M Vb _ L2 S2 V2 O2 / L2 S2 V2 O2 _ S V O (M Vb)
      not: เผื่อ ลูกค้า อยาก > เพื่อ ลูกค้า อยาก @word-for-this-sense(เผื่อ,เพื่อ) / ลูกค้า อยาก เผื่อ @linker-first / เผื่อ อยาก ลูกค้า @subject-before-verb
    taking-precautions.4:
      say: P [ ที่=at ] ตลาด=market นี้=this | S [ เธอ=you:เธอ ] | V ต้อง=must ต่อราคา=haggle _ | L2 ไม่อย่างนั้น=otherwise@otherwise-with(ไม่อย่างนั้น) | V2 [ จะ=FUTURE ] จ่าย=pay | M2 [ แพง=expensive ] เป็นสองเท่า=twice:เป็นสองเท่า
      clauses: 2=main
      also:
        - S V P _ L2 V2 M2 / (P V) _ L2 S V2 M2
        - ที่ตลาดนี้เธอจะต้องต่อราคา _ ไม่อย่างนั้นจ่ายแพงเป็นสองเท่า
        - เธอจะต้องต่อราคาที่ตลาดนี้ _ ไม่อย่างนั้นจ่ายแพงเป็นสองเท่า
        - ที่ตลาดนี้เธอต้องต่อราคา _ ไม่อย่างนั้นจ่ายแพงเป็นสองเท่า
    taking-precautions.5:
      say: X กรุณา=please | V ระบุ=formulate:ระบุ+IMPERATIVE | O ข้อกำหนด=requirement | M [ ให้=ADVERBIAL ] ชัดเจน=clear>clearly _ | L2 มิฉะนั้น=otherwise:มิฉะนั้น@otherwise-with(มิฉะนั้น) | V2 จะ=FUTURE เกิด=exist:เกิด | O2 ความเข้าใจผิด=misunderstanding | T2 ตั้งแต่=since>from แรกเริ่ม=outset | X2 [ ค่ะ=POLITE ]
      clauses: 2=main
      also:
        - X V O M X2 _ L2 V2 O2 T2
        - X V O M T2 _ L2 V2 O2 X2
        - X V O M T2 X2 _ L2 V2 O2
    story.1:
      say: S มีอา=mia | V อยาก=want | Vb เช่า=rent-verb | O ห้องช่าง=workshop ที่=RELATIVE ว่างอยู่=empty:ว่างอยู่ ของ=of คุณซิลวา=mr-silva _ | L2 แต่=but | V2 กลัว=fear-verb | L3 ว่า=that-clause | S3 ราคา=price | C3 จะ=FUTURE สูงลิ่ว=prohibitive
      clauses: 2=main 3=O2
    story.2:
      say: S เธอ=she | V เตรียม=prepare | O บทพูด=speech:บทพูด | M ไว้=DURATIVE อย่าง=ADVERBIAL ประณีต=elaborate _ | L2 เผื่อ=in-case | V2 ต้อง=must ต่อราคา=haggle | M2 กับ=with เขา=he
    story.3:
      say: S คุณ=you | V ใช้=use ได้=may-allowed | M ฟรี=for-free | X ครับ=POLITE _ | L2 โดยมีเงื่อนไขว่า=on-condition-that | V2 ต้อง=must มา=come ดื่ม=drink | O2 ชา=tea | M2 กับ=with ผม=i:ผม | T2 ทุก=every วันอาทิตย์=sunday
    story.4:
      say: S คุณ=you | V ต้อง=must ยอมให้=let | S2 ฉัน=i | V2 เอา=take>bring | O2 เค้ก=cake | V2b มา=DIRECTIONAL>bring | X นะคะ=POLITE _ | L3 ไม่อย่างนั้น=otherwise | S3 ฉัน=i | V3 รับ=accept:รับ | O3 ข้อเสนอ=offer-noun | V3b ไม่=not ได้=can | X3 ค่ะ=POLITE
      clauses: 2=O 3=main
    story.5:
      say: S น้ำชา=tea:น้ำชา วันอาทิตย์=sunday ของ=of ทั้งคู่=both>their | V กลายเป็น=become | C นัด=appointment เดียว=only-adj | L2 ที่=RELATIVE | S2 มีอา=mia | T2 ไม่เคย=never | V2 มา=come>be | C2 สาย=late
      clauses: 2=in-C
  questions:
    - คุณซิลวาต้องการอะไรเป็นการตอบแทน | เพื่อนคุยในวันอาทิตย์ | คนช่วยทำสวน | ค่าเช่าเล็กน้อย
    - มีอายืนกรานว่าจะทำอะไร | เอาเค้กมา | ทาสีผนัง | เซ็นสัญญา

drama:
  title: เล่าให้ระทึก
  patterns:
    instant-succession:
      name: เหตุการณ์ที่เกิดต่อกันทันที
      shape:
        - พอ S V ปุ๊บ S ก็ V ปั๊บ
        - S V ยังไม่ทันไร S ก็ V
      notes: as-soon-as-with(พอ…ปุ๊บ) as-soon-as-with(ยังไม่ทันไร) linker-after-subject
    not-until-then:
      name: เน้นว่ากว่าจะเกิดก็ช้าเพียงใด
      shape:
        - ต่อเมื่อ S V แล้ว S จึง V
        - S จะ+V ก็ต่อเมื่อ S V
      notes: only-after-with(ต่อเมื่อ…จึง) only-after-with(ถึง) linker-after-subject
  sentences:
    instant-succession.1:
      say: L2 พอ=as-soon-as:พอ>no-sooner | S2 เรา=we | V2 ลง=descend>climb | P2 เรือแคนู=canoe | X2@particle-last(ปุ๊บ) ปุ๊บ=no-sooner:ปุ๊บ@as-soon-as-with(พอ…ปุ๊บ) _ | S [ มัน=it ] | L ก็=LINKER | V เริ่ม=begin จม=sink-verb | X@particle-last(ปั๊บ) [ ปั๊บ=immediately:ปั๊บ ]
      also:
        - L2 S2 V2 X2 _ P2 L V X
        - S2 V2 P2 X2 _ S L V X ~L2
        - L2 S2 V2 P2 _ S L V X ~X2
        - L2 S2 V2 P2 X2 _ S V X / S2 V2 P2 X2 _ S V X ~L ~L2
      not: มัน ก็ เริ่ม จม > ก็ มัน เริ่ม จม @linker-after-subject / กว่า มัน เริ่ม จม @fixed-pair(พอ,ก็) / มัน เริ่ม จม ก็ @linker-before-verb
    instant-succession.2:
      say: L2 พอ=as-soon-as:พอ>no-sooner@as-soon-as-with(พอ…ก็) | S2 พายุ=storm | V2 มาถึง=reach:มาถึง | P2 เมือง=town _ | S ไฟ=light-lamp | L ก็=LINKER | V เริ่ม=begin กะพริบ=flicker:กะพริบ | T [ ทันที=immediately>no-sooner ]
      not: ไฟ ก็ เริ่ม > ก็ ไฟ เริ่ม @linker-after-subject / กว่า ไฟ เริ่ม @fixed-pair(พอ,ก็) / ก็ เริ่ม ไฟ @subject-before-verb
    instant-succession.3:
      say: S2 ผม=i:ผม | V2 เปิด=open | O2 ประตูรั้ว=gate | T2 ยังไม่ทันไร=no-sooner>hardly@as-soon-as-with(ยังไม่ทันไร) _ | S ห่าน=goose ดุร้าย=ferocious | L ก็=LINKER | V พุ่งเข้าใส่=attack:พุ่งเข้าใส่ | O [ ผม=i:ผม ]
      also: V2 O2 T2 _ S L V S2
    instant-succession.4:
      say: L2 พอ=as-soon-as:พอ>no-sooner | S2 พวกเขา=they | V2 ซื้อ=buy | O2 หุ้น=share-stock | X2@particle-last(ปุ๊บ) ปุ๊บ=no-sooner:ปุ๊บ@word-before-word(ปุ๊บ,ปั๊บ) _ | S ราคา=price | L [ ก็=LINKER ] | V ดิ่งลง=plummet | X@particle-last(ปั๊บ) [ ปั๊บ=immediately:ปั๊บ ]
      also:
        - S2 V2 O2 X2 _ S L V X ~L2
        - L2 S2 V2 O2 _ S L V X ~X2
        - L2 S2 V2 X2 _ S O2 L V X
      not: ซื้อ หุ้น ปุ๊บ > ปุ๊บ ซื้อ หุ้น @particle-last(ปุ๊บ) / ซื้อ หุ้น กว่า @as-soon-as-with(พอ…ปุ๊บ) / เป็น ซื้อ หุ้น ปุ๊บ @word-not-needed(เป็น)
    instant-succession.5:
      say: S2 ทอม=tom | V2 วาง=put | O2 ปลา=fish | P2 บน=on โต๊ะ=table | T2 ยังไม่ทันไร=no-sooner>barely@as-soon-as-with(ยังไม่ทันไร) _ | S แมว=cat | L ก็=LINKER | V ตะครุบ=pounce | X [ เสียแล้ว=already:เสียแล้ว ]
    not-until-then.1:
      say: L2 ต่อเมื่อ=only+after | V2 จ่ายเงิน=pay:จ่ายเงิน | X2 แล้ว=already _ | S ผม=i:ผม | L จึง=then:จึง@only-after-with(ต่อเมื่อ…จึง) | V ตระหนัก=realize | L3 ว่า=that-clause | S3 ตัวเอง=self>i | C3 ไร้เดียงสา=naive | M3 แค่ไหน=how:แค่ไหน
      clauses: 3=O
      also:
        - L2 S V2 X2 _ L V L3 S3 C3 M3
        - (V2 X2 _ S / S V2 X2) L V L3 S3 C3 M3 ~L2
        - L2 (V2 _ S / S V2) L V L3 S3 C3 M3 ~X2
        - S V L3 S3 C3 M3 _ L2 V2 X2 ~L
        - L2 V2 X2 _ L V L3 S C3 M3 ~S3
      not: ผม จึง ตระหนัก > จึง ผม ตระหนัก @linker-after-subject / จึง ตระหนัก ผม @subject-before-verb / ผม ตระหนัก จึง @linker-before-verb
    not-until-then.2:
      say: L2 ต่อเมื่อ=only+when-link>until@only-after-with(ต่อเมื่อ…จึง) | S2 หมอก=fog | V2 จาง=clear-disperse | X2 [ แล้ว=already ] _ | S เรา=we | L จึง=then:จึง | V เห็น=see | O เงาร่าง=silhouette [ ของ=of ] ปราสาท=castle
      also: S V O L2 S2 V2 X2 ~L
      not: เรา จึง เห็น > จึง เรา เห็น @linker-after-subject / จึง เห็น เรา @subject-before-verb / เรา แต่ เห็น @fixed-pair(ต่อเมื่อ,จึง)
    not-until-then.3:
      say: L2 ต่อเมื่อ=only+after@only-after-with(ต่อเมื่อ…จึง) | V2 ผ่าน=pass>after | O2 การสอบสวน=investigation [ อัน=RELATIVE ] ยาวนาน=long:ยาวนาน _ | S ผู้อำนวยการ=director | L จึง=then:จึง | V ยอมรับ=admit | L3 ว่า=that-clause | V3 รับ=take:รับ | O3 สินบน=bribe
      clauses: 3=O
      also:
        - L2 S V2 O2 _ L V L3 V3 O3
        - S V L3 V3 O3 L2 V2 O2 ~L
    not-until-then.4:
      say: S เมล็ด=seed เหล่านี้=this:เหล่านี้ | V [ จะ=FUTURE ] งอก=sprout | L2 [ ก็=LINKER ] ต่อเมื่อ=only+when-link>until@only-after-with(ก็ต่อเมื่อ) | S2 ดิน=soil | C2 อุ่น=warm พอ=enough
      also:
        - ต่อเมื่อดินอุ่นพอ _ เมล็ดเหล่านี้จะงอก
      not: ก็ ต่อเมื่อ ดิน > ต่อเมื่อ ก็ ดิน @fixed-expression(ก็ต่อเมื่อ) / ดิน ก็ ต่อเมื่อ @linker-first / ก็ เมื่อไร ดิน @word-for-this-sense(ต่อเมื่อ,เมื่อไร)
    not-until-then.5:
      say: V2 [ ต้อง=must>only ] ขึ้นถึง=reach:ขึ้นถึง | P2 ยอดเขา=summit | T2 [ ก่อน=first-adv>when-link ] _ | S [ พวกเธอ=you-plural:พวกเธอ ] | L ถึงจะ=then+only@only-after-with(ถึงจะ) | V เห็น=see | O ทิวทัศน์=panorama ทั้งหมด=all>whole
      also: S V2 P2 T2 _ L V O
    story.1:
      say: L2 พอ=as-soon-as:พอ>no-sooner | S2 ลีโอ=leo | V2 มาถึง=reach:มาถึง | P2 สะพาน=bridge _ | S เขา=he | L ก็=LINKER | V เห็น=see | O มือ=hand เล็กๆ=small _ | P ใน=in แม่น้ำ=river | T ทันที=immediately>no-sooner
    story.2:
      say: S เขา=he | V กระโจน=plunge | P ลง=down>into น้ำ=water ที่=RELATIVE เย็นเฉียบ=icy | M โดยสัญชาตญาณ=instinctively _ | L2 และ=and | V2 ต่อสู้=fight | O2 กับ=with>against กระแสน้ำ=current-water | M2 อย่างดุเดือด=fiercely
      clauses: 2=main
    story.3:
      say: L2 ต่อเมื่อ=only+after | V2 ว่าย=swim:ว่าย กลับมา=back:กลับมา | X2 แล้ว=already _ | S เขา=he | L จึง=then:จึง | V สังเกตเห็น=notice | L3 ว่า=that-clause | S3 สิ่ง=thing ที่=RELATIVE ช่วย=help>rescue ขึ้นมา=DIRECTIONAL | V3 คือ=be:คือ | C3 ตุ๊กตา=doll ตัว=CLASSIFIER ใหญ่=large
      clauses: 3=O
    story.4:
      say: S สถานการณ์=situation | V ดู=seem:ดู | C น่าขัน=ludicrous _ | L2 จนกระทั่ง=until:จนกระทั่ง | S2 ลูกสาว=daughter ตัวน้อย=small:ตัวน้อย ของ=of ซาร่า=sara | V2 วิ่ง=run มา=come | P2 หา=toward:หา เขา=he | M2 ทั้ง=with:ทั้ง น้ำตา=tear
    story.5:
      say: S ลูก=child:ลูก>she | V ตามหา=search:ตามหา | O ตุ๊กตา=doll ตัว=CLASSIFIER นั้น=that | T มา=PERFECT ทั้ง=whole>all วัน=day _ | T2 ตอนนี้=now | S2 เธอ=you:เธอ | L2 เลย=so:เลย | V2 เป็น=be | C2 วีรบุรุษ=hero:วีรบุรุษ ของแก=her:ของแก | X2 ไปแล้ว=already:ไปแล้ว
      clauses: 2=main
  questions:
    - ลีโอช่วยอะไรขึ้นมาจากแม่น้ำ | ตุ๊กตา | เด็ก | หมา
    - ใครดีใจที่สุดกับเหตุการณ์นี้ | ลูกสาวของซาร่า | น้องสาวของทอม | เจ้านายของมีอา

likeness:
  title: ความเหมือน
  patterns:
    imagined-likeness:
      name: เปรียบกับสิ่งที่สมมุติขึ้น
      shape: S V ราวกับว่า S V
      notes: as-if-with(ราวกับว่า) linker-first
    drawing-a-parallel:
      name: เทียบเคียงสองเรื่อง
      shape:
        - S V ฉันใด S ก็ V ฉันนั้น
        - S V เช่นเดียวกับที่ S V
      notes: just-as-with(ฉันใด…ฉันนั้น) just-as-with(เช่นเดียวกับที่) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S เขา=he | V พูด=talk:พูด | R กับ=with>to เพื่อนร่วมงาน=colleague | L2 ราวกับ=as-if@as-if-with(ราวกับ) [ ว่า=that-clause ] | V2 เป็น=be | C2 ลูกน้อง=subordinate [ ของตัวเอง=own>his ]
      also: เขาพูดกับเพื่อนร่วมงานของตัวเองราวกับว่าเป็นลูกน้อง
      not: ราวกับ ว่า > ราวกับ ถ้า / เท่ากับ ถ้า @as-if-with(ราวกับว่า) / ว่า ถ้า ราวกับ @fixed-expression(ราวกับว่า)
    imagined-likeness.2:
      say: S เธอ=she | V ยิ้ม=smile | M อย่างกระหยิ่ม=smugly _ | L2 ราวกับ=as-if@as-if-with(ราวกับ) | V2 รู้=know | O2 คำตอบ=answer-noun | T2 [ มา=PERFECT ] ตั้งแต่=since>from ต้น=beginning:ต้น
      not: ราวกับ รู้ > รู้ ราวกับ @linker-first / ราวกับ ถ้า รู้ @word-not-needed(ถ้า) / ราวกับ มี รู้ @word-not-needed(มี)
    imagined-likeness.3:
      say: M ทำไม=why+QUESTION | S [ เธอ=you:เธอ ] | V มอง=look | O พี่=i:พี่@kin-term-as-pronoun(พี่) | L2 อย่างกับ=as-if:อย่างกับ@as-if-with(อย่างกับ) | S2 พี่=i:พี่@kin-term-as-pronoun(พี่) | V2 พูด=speak>say | O2 อะไร=anything>something [ ที่=RELATIVE ] ไม่ถนอมน้ำใจ=insensitive
      also:
        - S V O L2 S2 V2 O2 M
        - S M V O L2 S2 V2 O2
    imagined-likeness.4:
      say: S เครื่องซักผ้า=washing-machine เก่า=old | V ดังครืนๆ=rumble:ดังครืนๆ _ | L2 ราวกับ=as-if@as-if-with(ราวกับ) | S2 [ มี=exist ] รถไฟ=train | V2 แล่น=pass:แล่น | P2 ผ่าน=through ห้องครัว=kitchen
    imagined-likeness.5:
      say: S เรา=we | V ใช้=use | O น้ำ=water | L2 ราวกับ=as-if@as-if-with(ราวกับ) [ ว่า=that-clause ] | S2 ทรัพยากร=resource [ ของ=of ] โลก=world>planet | C2 ไร้ขีดจำกัด=limitless
      not: ราวกับ ว่า > ว่า ราวกับ @word-before-word(ราวกับ,ว่า) / ราวกับ ถ้า / เท่า ถ้า @as-if-with(ราวกับว่า)
    drawing-a-parallel.1:
      say: S2 นักวิ่ง=runner | V2 ต้องมี=need:ต้องมี | O2 ความอึด=stamina | L2@linker-last ฉันใด=just-as:ฉันใด@just-as-with(ฉันใด…ฉันนั้น) _ | S นักเขียน=writer | L ก็=LINKER | V ต้องมี=need:ต้องมี | O ความอดทน=patience | M ฉันนั้น=thus:ฉันนั้น
      not: ความอดทน ฉันนั้น > ฉันนั้น ความอดทน @manner-after-object / ความอดทน ฉันใด / ความอดทน ดังนั้น @fixed-pair(ฉันใด,ฉันนั้น)
    drawing-a-parallel.2:
      say: S กลิ่น=smell-noun [ ที่=RELATIVE ] คุ้นเคย=familiar | L [ ก็=LINKER ] | V ปลุก=evoke:ปลุก | O ความทรงจำ=memory-recollection | Vb ได้=can | M เช่นเดียวกับ=just-as@just-as-with(เช่นเดียวกับ) เพลง=song
      also:
        - M _ S L V O Vb
        - เพลงปลุกความทรงจำได้เช่นเดียวกับกลิ่นที่คุ้นเคย
        - S L V O M Vb
    drawing-a-parallel.3:
      say: S2 ปรสิต=parasite | V2 บั่นทอน=weaken | O2 ต้นไม้=tree | L2@linker-last ฉันใด=just-as:ฉันใด@just-as-with(ฉันใด…ฉันนั้น) _ | S การหลอกลวง=deceit | L ก็=LINKER | V บั่นทอน=weaken | O มิตรภาพ=friendship | M ฉันนั้น=thus:ฉันนั้น
      not: ต้นไม้ ฉันใด > ฉันใด ต้นไม้ @linker-last / ต้นไม้ ฉันนั้น / ต้นไม้ ทำไม @fixed-pair(ฉันใด,ฉันนั้น)
    drawing-a-parallel.4:
      say: S คุณ=you | V จะ=FUTURE เรียนรู้=learn:เรียนรู้ | P จาก=from ฉัน=i _ | L2 เช่นเดียวกับที่=just-as:เช่นเดียวกับที่@just-as-with(เช่นเดียวกับที่) | S2 ฉัน=i | V2 [ เคย=ever ] เรียนรู้=learn:เรียนรู้ | P2 จาก=from หัวหน้าคนก่อน=predecessor:หัวหน้าคนก่อน | X [ ค่ะ=POLITE ]
      also: L2 S2 V2 P2 _ S V P X / S V P X _ L2 S2 V2 P2
    drawing-a-parallel.5:
      say: S เด็ก=child | V พึ่งพา=rely | O คำปลอบใจ=reassurance จาก=from พ่อแม่=parent _ | L2 เช่นเดียวกับ=just-as@just-as-with(เช่นเดียวกับที่) [ ที่=LINKER ] | S2 พืช=plant | V2 พึ่งพา=rely | O2 แสง=light
      also:
        - L2 S2 V2 O2 _ S V O
        - เด็กพึ่งพาคำปลอบใจจากพ่อแม่ _ เช่นเดียวกับพืชที่พึ่งพาแสง
      not: เช่นเดียวกับ ที่ พืช > พืช เช่นเดียวกับ ที่ @linker-first / เช่นเดียวกับ ว่า พืช @word-for-this-sense(ที่,ว่า) / เพิ่ง เท่า พืช @just-as-with(เช่นเดียวกับที่)
    story.1:
      say: S เด็กฝึกงาน=apprentice คน=CLASSIFIER ใหม่=new ของ=of ทอม=tom | V จ้อง=stare | O ซอส=sauce ที่=RELATIVE ตัวเอง=self ทำไหม้=burn:ทำไหม้ _ | L2 ราวกับ=as-if | S2 โลก=world | V2 แตก=break-intransitive>end-verb | X2 ไปแล้ว=already:ไปแล้ว
    story.2:
      say: S2 เด็ก=child | V2 หัด=learn:หัด เดิน=walk | M2 จาก=from>by การ=NOMINALIZER ล้ม=fall:ล้ม | L2@linker-last ฉันใด=just-as:ฉันใด _ | S คนทำอาหาร=cook-noun:คนทำอาหาร | L ก็=LINKER | V เรียนรู้=learn:เรียนรู้ | M จาก=from>through ข้อผิดพลาด=mistake | Mb ฉันนั้น=thus:ฉันนั้น
    story.3:
      say: S เขา=he | V หยิบ=take-out:หยิบ | O กระทะ=frying-pan ดำสนิท=black+completely ใบ=CLASSIFIER หนึ่ง=one | Vb ออกมา=DIRECTIONAL>take-out _ | Vc@verbs-in-time-order ประคอง=hold:ประคอง ไว้=DURATIVE | L2 ราวกับ=as-if | V2 เป็น=be | C2 อัญมณี=gem ล้ำค่า=precious
    story.4:
      say: A@topic-first ใบ=CLASSIFIER นี้=this | S พี่=i:พี่@kin-term-as-pronoun(พี่) | V ทำไหม้=burn:ทำไหม้ | T วัน=day แรก=first ที่=RELATIVE เป็น=be พ่อครัว=cook-noun _ | S2 นักดับเพลิง=firefighter | V2 ต้อง=must มา=come | T2 ตั้ง=EMPHASIS สองครั้ง=twice
      clauses: 2=main
    story.5:
      say: S เธอ=she | V หัวเราะ=laugh | L2 แล้ว=then:แล้ว>and | V2 เริ่ม=begin | M2 ใหม่=again:ใหม่ _ | T3 ทุกวันนี้=now:ทุกวันนี้ | V3 มี=exist | O3 กระทะ=frying-pan ดำ=black:ดำ สอง=two ใบ=CLASSIFIER | V3b แขวน=hang อยู่=DURATIVE | P3 เหนือ=over เตา=stove
      clauses: 2=main 3=main
  questions:
    - ทำไมเด็กฝึกงานถึงเสียใจ | เธอทำซอสไหม้ | เธอทำจานแตก | ทอมตะคอกใส่เธอ
    - ใครทำกระทะใบเก่าไหม้ | ทอม | โอมาร์ | นีน่า

degrees:
  title: มากน้อยเพียงใด
  patterns:
    even-less-likely:
      name: ตัดสิ่งที่ยิ่งเป็นไปไม่ได้
      shape:
        - แค่ … ยัง ไม่+V นับประสาอะไรกับ …
        - อย่าว่าแต่ … เลย แค่ … ยัง ไม่+V
      notes: let-alone-with(นับประสาอะไรกับ) let-alone-with(อย่าว่าแต่)
    correcting-an-impression:
      name: แก้ความเข้าใจที่คลาดเคลื่อน
      shape:
        - S ไม่ได้+V เลย แต่กลับ V
        - S V … มากกว่า …
      notes: far-from-with(ไม่ได้…เลย…กลับ) not-so-much-with(มากกว่า)
  sentences:
    even-less-likely.1:
      say: A@topic-first [ แค่=only:แค่ ] ต้ม=boil ไข่=egg | S โอมาร์=omar | X [ ยัง=even:ยัง ] | V แทบ=barely:แทบ ทำไม่เป็น=can+not _ | L2 นับประสาอะไรกับ=let-alone@let-alone-with(นับประสาอะไรกับ) | V2 การทำ=prepare:การทำ | O2 อาหารเย็น=dinner สุดประณีต=elaborate:สุดประณีต
      also:
        - S A X V _ L2 V2 O2
        - แค่ไข่ต้มโอมาร์ยังแทบทำไม่เป็น _ นับประสาอะไรกับการทำอาหารเย็นสุดประณีต
        - โอมาร์แค่ไข่ต้มยังแทบทำไม่เป็น _ นับประสาอะไรกับการทำอาหารเย็นสุดประณีต
        - A S X V _ L2 O2 ~V2
        - แค่ไข่ต้มโอมาร์ยังแทบทำไม่เป็น _ นับประสาอะไรกับอาหารเย็นสุดประณีต
        - S A X V _ L2 O2 ~V2
      not: นับประสาอะไรกับ การทำ > การทำ นับประสาอะไรกับ @linker-first / ปล่อย คนเดียว การทำ @let-alone-with(นับประสาอะไรกับ) / นับอะไรประสากับ การทำ @fixed-expression(นับประสาอะไรกับ)
    even-less-likely.2:
      say: A@topic-first แม้แต่=even เรื่องย่อ=synopsis | S ผม=i:ผม | X [ ยัง=even:ยัง ] | V ไม่มี=not+have | O เวลา=time | Vb อ่าน=read _ | M@long-phrase-last นับประสาอะไรกับ=let-alone@let-alone-with(นับประสาอะไรกับ) บทภาพยนตร์=screenplay ทั้งเรื่อง=whole:ทั้งเรื่อง
      also:
        - S X V O Vb A _ M
        - ผมยังไม่มีแม้แต่เวลาอ่านเรื่องย่อ _ นับประสาอะไรกับบทภาพยนตร์ทั้งเรื่อง
        - ผมยังไม่มีเวลาแม้แต่อ่านเรื่องย่อ _ นับประสาอะไรกับบทภาพยนตร์ทั้งเรื่อง
        - แม้แต่เวลาอ่านเรื่องย่อผมยังไม่มี _ นับประสาอะไรกับบทภาพยนตร์ทั้งเรื่อง
        - ผมยังไม่มีเวลาอ่านเรื่องย่อ _ นับประสาอะไรกับบทภาพยนตร์ทั้งเรื่อง
        - เรื่องย่อผมยังไม่มีเวลาอ่าน _ นับประสาอะไรกับบทภาพยนตร์ทั้งเรื่อง
    even-less-likely.3:
      say: X@particle-first(อย่าว่าแต่) อย่าว่าแต่=let-alone:อย่าว่าแต่@let-alone-with(อย่าว่าแต่) บ้าน=house ริมน้ำ=waterfront [ เลย=EMPHASIS ] _ | A@topic-first [ แค่=only:แค่ ] อพาร์ตเมนต์=apartment แถบชานเมือง=suburban | S เรา=we | Xb ยัง=even:ยัง | V ซื้อ=buy ไม่=not ไหว=can:ไหว>afford
      also:
        - A S Xb V _ X
        - เรายังซื้อแค่อพาร์ตเมนต์แถบชานเมืองไม่ไหว _ อย่าว่าแต่บ้านริมน้ำเลย
        - อย่าว่าแต่บ้านริมน้ำเลย _ เรายังซื้ออพาร์ตเมนต์แถบชานเมืองไม่ไหว
        - แค่อพาร์ตเมนต์แถบชานเมืองเรายังซื้อไม่ไหวเลย _ อย่าว่าแต่บ้านริมน้ำ
        - อย่าว่าแต่บ้านริมน้ำ _ แค่อพาร์ตเมนต์แถบชานเมืองเรายังซื้อไม่ไหวเลย
      not: อย่าว่าแต่ บ้าน ริมน้ำ เลย > บ้าน ริมน้ำ อย่าว่าแต่ เลย @word-before-noun(อย่าว่าแต่) / อย่าว่าแต่ เลย บ้าน ริมน้ำ @particle-last(เลย) / ไม่ว่าแต่ บ้าน ริมน้ำ เลย @fixed-expression(อย่าว่าแต่)
    even-less-likely.4:
      say: S แม้แต่=even มืออาชีพ=professional-noun | X ยัง=even:ยัง | V ทำงาน=work | M แม่นยำ=precision:แม่นยำ ขนาดนั้น=so-degree>such | Vb ไม่ได้{mâi-dâai}=not+can _ | Mb@long-phrase-last นับประสาอะไรกับ=let-alone@let-alone-with(นับประสาอะไรกับ) มือสมัครเล่น=amateur
      also:
        - S X V Vb M _ Mb
        - มืออาชีพยังทำงานแม่นยำขนาดนั้นไม่ได้ _ นับประสาอะไรกับมือสมัครเล่น
      not: นับประสาอะไรกับ มือสมัครเล่น > มือสมัครเล่น นับประสาอะไรกับ @word-before-noun(นับประสาอะไรกับ) / ปล่อย คนเดียว มือสมัครเล่น @let-alone-with(นับประสาอะไรกับ) / นับประสาอะไรกับ ว่า มือสมัครเล่น @word-not-needed(ว่า)
    even-less-likely.5:
      say: S เขา=he | T ไม่เคย=never | V แสดง=show | O ความสำนึกผิด=remorse | X [ เลย=EMPHASIS ] _ | L2 ยิ่งไม่ต้องพูดถึง=let-alone:ยิ่งไม่ต้องพูดถึง@let-alone-with(ยิ่งไม่ต้องพูดถึง) | V2 การ=NOMINALIZER ขอโทษ=apologize | M2 สำหรับ=for พฤติกรรม=behavior ที่=RELATIVE ให้อภัยไม่ได้=inexcusable
      also:
        - S T V O _ L2 V2 M2 X
        - เขาไม่เคยแสดงความสำนึกผิดเลย _ ยิ่งไม่ต้องพูดถึงขอโทษสำหรับพฤติกรรมที่ให้อภัยไม่ได้
    correcting-an-impression.1:
      say: S ชาวบ้าน=villager | V ไม่ได้=not:ไม่ได้>far-from มุ่งร้าย=hostile:มุ่งร้าย | X [ เลย=EMPHASIS ] _ | L2 แต่=but กลับ=CONTRAST>far-from@far-from-with(ไม่ได้…เลย…กลับ) | V2 ชวน=invite:ชวน | O2 เรา=we | V2b [ ร่วมวง=share:ร่วมวง ] กินข้าว=meal:กินข้าว
      clauses: 2=main
      also:
        - ชาวบ้านไม่ได้มุ่งร้ายเลย _ กลับชวนเราร่วมวงกินข้าว
        - ชาวบ้านไม่ได้มุ่งร้ายเลย _ แต่ชวนเราร่วมวงกินข้าว
        - ชาวบ้านไม่ได้มุ่งร้ายเลย _ แต่กลับชวนเรากินข้าวร่วมวง
        - ชาวบ้านไม่ได้มุ่งร้ายกับเราเลย _ แต่กลับชวนร่วมวงกินข้าว
      not: แต่ กลับ ชวน > กลับ แต่ ชวน @word-before-word(แต่,กลับ) / ไกล จาก ชวน @far-from-with(ไม่ได้…เลย…กลับ) / แต่ กับ ชวน @word-for-this-sense(กลับ,กับ)
    correcting-an-impression.2:
      say: S แหวน=ring [ วง=CLASSIFIER ] นี้=this | V มี=have>be | O คุณค่า=value ทางใจ=sentimental | M มาก=much กว่า=than@not-so-much-with(มากกว่า) ทางการเงิน=financial
      also:
        - แหวนวงนี้มีคุณค่าทางใจกว่าทางการเงิน
      not: มาก กว่า ทางการเงิน > กว่า มาก ทางการเงิน @word-before-word(มาก,กว่า) / มาก ว่า ทางการเงิน / มาก จาก ทางการเงิน @than-with(กว่า)
    correcting-an-impression.3:
      say: S ขั้นตอน=procedure แบบราชการ=bureaucratic เหล่านี้=this:เหล่านี้ | V ไม่ได้=not:ไม่ได้>far-from ประหยัด=save-economize | O เวลา=time | X [ เลย=EMPHASIS ] _ | L2 แต่กลับ=but-rather:แต่กลับ>far-from@far-from-with(ไม่ได้…เลย…กลับ) | V2 ทำให้=make:ทำให้>complicate | O2 งาน=work-noun [ ของเรา=our ] | C2 ยุ่งยาก=difficult:ยุ่งยาก>complicate | M2 อย่างมหาศาล=enormously
      also:
        - ขั้นตอนแบบราชการเหล่านี้ประหยัดเวลาไม่ได้เลย _ แต่กลับทำให้งานของเรายุ่งยากอย่างมหาศาล
      clauses: 2=main
    correcting-an-impression.4:
      say: S ความสำเร็จ=success ของเธอ=her | V มา=come | P จาก=from การทำงาน=work-noun:การทำงาน อย่างตั้งใจ=conscientious:อย่างตั้งใจ | M มากกว่า=more+than@not-so-much-with(มากกว่า) [ จาก=from ] โชค=luck
    correcting-an-impression.5:
      say: S หนังสือ=book ของคุณ=your | C ไม่ได้=not:ไม่ได้>far-from ผิวเผิน=superficial | X [ เลย=EMPHASIS ] | Xb [ ค่ะ=POLITE ] _ | L2 แต่กลับ=but-rather:แต่กลับ>far-from@far-from-with(ไม่ได้…เลย…กลับ) | V2 ตั้ง=raise-question:ตั้ง | O2 คำถาม=question [ ที่=RELATIVE ] ลึกซึ้ง=profound เกี่ยวกับ=about ความอยุติธรรม=injustice
      clauses: 2=main
      also:
        - S C X _ L2 V2 O2 Xb
        - หนังสือของคุณไม่ได้ผิวเผินเลยค่ะ _ แต่กลับตั้งคำถามเกี่ยวกับความอยุติธรรมที่ลึกซึ้ง
        - หนังสือของคุณไม่ได้ผิวเผินเลย _ แต่กลับตั้งคำถามเกี่ยวกับความอยุติธรรมที่ลึกซึ้งค่ะ
      not: ไม่ได้ ผิวเผิน เลย > ไม่ได้ เลย ผิวเผิน @particle-last(เลย) / ไม่ได้ เป็น ผิวเผิน เลย @adjective-is-verb / ไกล ผิวเผิน เลย @far-from-with(ไม่ได้…เลย…กลับ)
    story.1:
      say: T ก่อน=before การบรรยาย=lecture สาธารณะ=public ครั้งแรก=first:ครั้งแรก _ | X@particle-before-focus(อย่าว่าแต่) อย่าว่าแต่=let-alone:อย่าว่าแต่ | A@topic-before-comment นอน=sleep เลย=EMPHASIS _ | Ab@topic-before-comment แค่=only:แค่ ผ่อนคลาย=relax | S นีน่า=nina | Xb ยัง=even:ยัง | V ทำ=do ไม่=not ได้=can
    story.2:
      say: S หนู=i:หนู@kin-term-as-pronoun(หนู) | V กลัว=afraid | O คำถาม=question ของ=of อาจารย์=professor พิลึก=eccentric คน=CLASSIFIER นั้น=that | M มากกว่า=more+than กลัว=afraid การ=NOMINALIZER พูด=speak | X เสียอีก=EMPHASIS
    story.3:
      say: S เธอ=she>her | C ใจเสีย=dismay:ใจเสีย | L2 เมื่อ=when-link | S2 อาจารย์=professor | V2 ขมวดคิ้ว=frown | T2 ตลอด=throughout การบรรยาย=lecture _ | L3 แล้วก็=and+then | V3 ยก=raise | O3 มือ=hand
      clauses: 3=beside-2
    story.4:
      say: S เขา=he | V ไม่ได้=not:ไม่ได้>far-from วิจารณ์=criticize | O งานวิจัย=research ของเธอ=her | X เลย=EMPHASIS _ | L2 แต่กลับ=but-rather:แต่กลับ | V2 ชม=praise>call-name | C2 ว่า=QUOTATIVE ลุ่มลึก=insightful _ | L3 และ=and | V3 เสนอ=offer | V3b จะ=FUTURE ร่วมงาน=collaborate | X3 ด้วย=also
      clauses: 2=main 3=main
    story.5:
      say: L ที่=LINKER | S เขา=he | V ขมวดคิ้ว=frown _ | L2 ก็=LINKER แค่=only:แค่ เพราะ=because | V2 ลืม=forget>leave-behind | O2 แว่นตา=glasses | P2 ไว้=DURATIVE บน=on รถไฟ=train
  questions:
    - อาจารย์เสนอว่าจะทำอะไร | ร่วมงานกับนีน่า | ตีพิมพ์คำบรรยายของเธอ | แก้ข้อผิดพลาดให้เธอ
    - ทำไมอาจารย์ถึงขมวดคิ้ว | เขาไม่มีแว่นตา | เขาได้ยินไม่ชัด | เขาปวดหัว
