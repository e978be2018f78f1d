imagining:
  title: Tưởng tượng
  patterns:
    unreal-condition:
      name: Giả định một tình huống khác
      shape:
        - nếu S V thì S sẽ V
        - giả sử S V thì S sẽ V
      notes: unreal-condition-with(giả_sử) unreal-result-with(sẽ) correlative-opens-main(thì)
    making-wishes:
      name: Nói điều ước
      shape:
        - ước gì S V
        - giá mà S V
      notes: wish-with(ước_gì) wish-with(giá_mà)
  sentences:
    unreal-condition.1:
      say: L2 nếu=if@unreal-condition-with(nếu) | V2 có=have | O2 nhiều=much thời_gian=time hơn=more | L@correlative-opens-main(thì) [ thì=then:thì ] | S tôi=i | V sẽ=FUTURE@unreal-result-with(sẽ) học=learn | O [ một=one ] ngôn_ngữ=language khác=other .
      also:
        - S V O L2 V2 O2
        - L2 S V2 O2 L V O
        - nếu có thời gian nhiều hơn thì tôi sẽ học một ngôn ngữ khác.
        - tôi sẽ học một ngôn ngữ khác nếu có thời gian nhiều hơn.
        - nếu tôi có thời gian nhiều hơn thì sẽ học một ngôn ngữ khác.
        - S L2 V2 O2 L V O
        - nếu có nhiều thời gian thì tôi sẽ học một ngôn ngữ khác.
      not: thì tôi sẽ học > thì tôi học sẽ @marker-before-verb(sẽ) / tôi sẽ thì học @correlative-opens-main(thì) / nhưng tôi sẽ học @fixed-pair(nếu,thì)
    unreal-condition.2:
      say: L2 giả_sử=if:giả_sử@unreal-condition-with(giả_sử) | S2 [ anh=you:anh ] | V2 là=be | C2 triệu_phú=millionaire | L@correlative-opens-main(thì) [ thì=then:thì ] | S anh=you:anh | V [ sẽ=FUTURE ] làm=do | O gì=what ?
      also:
        - S V O L2 S2 V2 C2
        - L2 S V2 C2 L V O
    unreal-condition.3:
      say: L2 nếu=if@unreal-condition-with(nếu) | S2 lương=salary | C2 cao=high hơn=more | L@correlative-opens-main(thì) [ thì=then:thì ] | S chúng_tôi=we | V sẽ=FUTURE mua=buy | O [ một=one ] căn_hộ=apartment to=big hơn=more .
      also:
        - S V O L2 S2 C2
        - nếu lương chúng tôi cao hơn thì sẽ mua một căn hộ to hơn.
      not: nếu lương cao hơn > lương cao hơn nếu @linker-first / nếu lương là cao hơn @adjective-is-verb / nếu lương hơn cao @word-before-word(cao,hơn)
    unreal-condition.4:
      say: S người_đi_xe_đạp=cyclist | V sẽ=FUTURE@unreal-result-with(sẽ) cảm_thấy=feel | C an_toàn=safe hơn=more | L2 nếu=if | S2 đường_hầm=tunnel này=this | V2 có=have | O2 đèn_chiếu_sáng=lighting tốt=good hơn=more .
      also:
        - (L2 S2) V2 O2 , S V C
        - nếu đèn chiếu sáng đường hầm này tốt hơn, người đi xe đạp sẽ cảm thấy an toàn hơn.
        - người đi xe đạp sẽ cảm thấy an toàn hơn nếu đèn chiếu sáng đường hầm này tốt hơn.
    unreal-condition.5:
      say: L2 giả_sử=if:giả_sử@unreal-condition-with(giả_sử) | S2 ong=bee | V2 biến_mất=disappear | L@correlative-opens-main(thì) [ thì=then:thì ] | S nhiều=many loài=species cây=plant | V [ sẽ=FUTURE ] không_thể=can:không_thể+not sống_sót=survive .
      also: S V L2 S2 V2
      not: sẽ không_thể sống_sót > không_thể sẽ sống_sót @word-before-word(sẽ,không_thể) / sẽ sống_sót không_thể @negation-before-verb / không_thể sống_sót sẽ @marker-before-verb(sẽ)
    making-wishes.1:
      say: V ước_gì=wish:ước_gì@wish-with(ước_gì) | S2 tôi=i | V2 có=have | O2 nhiều=much năng_lượng=energy hơn=more | T2 [ vào=in:vào ] buổi_sáng=morning .
      clauses: 2=O
      also:
        - V (T2 S2) V2 O2
        - T2 , V S2 V2 O2
        - S2 V (V2-O2 T2)
        - ước gì tôi có năng lượng nhiều hơn vào buổi sáng.
        - ước gì vào buổi sáng tôi có năng lượng nhiều hơn.
        - ước gì tôi nhiều năng lượng hơn vào buổi sáng.
      not: ước_gì tôi có > tôi có ước_gì @verb-before-clause / chúc tôi có @word-for-this-sense(ước_gì,chúc) / ước_gì của tôi có @word-not-needed(của)
    making-wishes.2:
      say: V giá_mà=wish:giá_mà@wish-with(giá_mà) | S2 bạn_cùng_phòng=roommate [ của=of ] tôi=i>my | V2 không=not ngáy=snore | M2 to=loudly đến_thế=so-degree .
      clauses: 2=O
      not: giá_mà bạn_cùng_phòng của tôi không ngáy > bạn_cùng_phòng của tôi không giá_mà ngáy @particle-first(giá_mà) / giá_mà bạn_cùng_phòng của tôi ngáy không @negation-before-verb / giá_mà bạn_cùng_phòng của tôi không là ngáy @word-not-needed(là)
    making-wishes.3:
      say: S Sara=sara | V ước=wish@wish-with(ước) | S2 lịch_làm_việc=schedule | P2 [ ở=at ] bệnh_viện=hospital | C2 linh_hoạt=flexible hơn=more .
      clauses: 2=O
      also:
        - S V P2 S2 C2
        - Sara ước lịch làm việc của bệnh viện linh hoạt hơn.
      not: Sara ước > Sara bị ước @word-not-needed(bị) / Sara chúc @word-for-this-sense(ước,chúc) / Sara ước của @word-not-needed(của)
    making-wishes.4:
      say: V ước_gì=wish:ước_gì@wish-with(ước_gì) | S2 anh=you:anh | V2 [ có_thể=can ] ngắm=watch:ngắm>see | O2 cầu_vồng=rainbow này=this | M2 cùng=with:cùng bọn_em=we:bọn_em .
      clauses: 2=O
      also:
        - ước gì anh có thể cùng bọn em ngắm cầu vồng này.
        - V S2 M2 V2 O2
        - bọn em ước gì anh có thể cùng ngắm cầu vồng này.
        - bọn em ước gì anh có thể ngắm cầu vồng này cùng.
    making-wishes.5:
      say: S cô=you:cô | T có=QUESTION bao_giờ=ever:bao_giờ | V ước=wish@wish-with(ước) | S2 [ mình=self>you ] | V2 [ được=get:được ] sống=live | P2 ở=at>in [ một=one ] [ vùng=region ] ngoại_ô=suburb yên_tĩnh=quiet | X không=QUESTION ?
      clauses: 2=O
      also:
        - T S V S2 V2 P2 X
        - cô có ước mình được sống ở một vùng ngoại ô yên tĩnh bao giờ không?
        - cô có bao giờ ước mình được ở một vùng ngoại ô yên tĩnh không?
    story.1:
      say: M mệt_mỏi=tired:mệt_mỏi và=and ủ_rũ=gloomy , | S Tom=tom | V đang=PROGRESSIVE gọt=peel | O khoai_tây=potato | P trong=in căn=CLASSIFIER bếp=kitchen nóng_bức=hot:nóng_bức .
    story.2:
      say: V ước_gì=wish:ước_gì | S2 anh=i:anh | V2 có=have | O2 một=one chiếc=CLASSIFIER du_thuyền=yacht | M2 thay_vì=instead-of một=one nhà_hàng=restaurant .
      clauses: 2=O
    story.3:
      say: L2 nếu=if | V2 có=have | O2 du_thuyền=yacht | L@correlative-opens-main(thì) thì=then:thì | T cả=whole:cả>all ngày=day | S anh=you:anh | V sẽ=FUTURE làm=do | O gì=what ?
    story.4:
      say: S anh=i:anh | V sẽ=FUTURE đi_thuyền=sail | P ra=out>to một=one hòn=CLASSIFIER đảo=island | L2 rồi=then:rồi>and | V2 nấu=cook | O2 món=CLASSIFIER cá=fish hầm=stew:hầm | R2 cho=for dân_làng=villager .
      clauses: 2=main
    story.5:
      say: X chúc_mừng=congratulations , | S anh=you:anh | T vừa=just | V mở=open | O thêm=more:thêm>other một=one nhà_hàng=restaurant nữa=more:nữa | Xb đấy=EMPHASIS !
  questions:
    - Tom vừa mơ mộng vừa làm gì? | Gọt khoai tây. | Rửa bát. | Nướng bánh mì.
    - Nếu ra đảo thì Tom sẽ làm gì? | Nấu ăn cho mọi người. | Ngủ trên bãi biển. | Xây một ngôi nhà.

regrets:
  title: Tiếc nuối
  patterns:
    unreal-past:
      name: Giả định một quá khứ khác
      shape: nếu S V thì S đã V
      notes: unreal-past-with(đã) correlative-opens-main(thì)
    past-mistakes:
      name: Điều lẽ ra nên làm
      shape:
        - lẽ ra S nên V O
        - lẽ ra S không nên V O
      notes: should-have-with(lẽ_ra) advice-with(nên)
  sentences:
    unreal-past.1:
      say: L2 nếu=if | V2 đi=go>leave | T2 sớm=early hơn=more | L@correlative-opens-main(thì) [ thì=then:thì ] | S tôi=i | V đã=PAST@unreal-past-with(đã) kịp=catch-transport | O [ chuyến=CLASSIFIER ] tàu=train:tàu .
      also:
        - S V O L2 V2 T2
        - (L2 S) V2 T2 L V O
        - V2 T2 L S V O ~L2
      not: thì tôi đã kịp > thì tôi kịp đã @marker-before-verb(đã) / thì tôi đang kịp @unreal-past-with(đã) / nhưng tôi đã kịp @fixed-pair(nếu,thì)
    unreal-past.2:
      say: L2 nếu=if | S2 [ anh=you:anh ] | V2 làm_theo=follow-advice>follow | O2 công_thức=recipe | L@correlative-opens-main(thì) [ thì=then:thì ] | S bánh_kếp=pancake | V đã=PAST@unreal-past-with(đã) không=not [ bị=suffer:bị ] cháy=burn-intransitive .
      also:
        - S V L2 S2 V2 O2
        - S2 L2 V2 O2 L S V
      not: đã không bị cháy > không đã bị cháy @word-before-word(đã,không) / đã bị cháy không @negation-before-verb / đã đừng bị cháy @word-for-this-sense(không,đừng)
    unreal-past.3:
      say: L2 nếu=if | V2 chọn=choose | O2 tuyến_đường=route khác=other | L@correlative-opens-main(thì) [ thì=then:thì ] | S chúng_mình=we:chúng_mình | V đã=PAST@unreal-past-with(đã) đến=arrive | T sớm=soon hơn=more .
      also:
        - S V T L2 V2 O2
        - (L2 S) V2 O2 L V T
    unreal-past.4:
      say: L2 nếu=if | S2 trực_thăng=helicopter | V2 không=not đến=come | L@correlative-opens-main(thì) [ thì=then:thì ] | S [ các=PLURAL ] thuỷ_thủ=sailor | V đã=PAST@unreal-past-with(đã) chết_đuối=drown .
      also:
        - S V L2 S2 V2
        - S2 L2 V2 L S V
      not: nếu trực_thăng không đến thì > trực_thăng không đến nếu thì @linker-first / nếu trực_thăng đến không thì @negation-before-verb / nếu trực_thăng không đến nên @fixed-pair(nếu,thì)
    unreal-past.5:
      say: L2 nếu=if@unreal-past-with(nếu) | T2 [ khi_ấy=at-that-time ] | S2 công_ty=company>employer | V2 trả=pay | O2 lương=salary cao=high hơn=more | L@correlative-opens-main(thì) [ thì=then:thì ] | Xb@question-particle-first(liệu) [ liệu=whether ] | S cô_ấy=she | V có=QUESTION nghỉ_việc=resign | X không=QUESTION ?
      also:
        - (T2 L2 S2 / L2 S2 T2) V2 O2 L (Xb S) V X
        - L2 T2 S2 V2 O2 L S Xb V X
        - (Xb S) V X L2 (T2 S2) V2 O2
        - Xb S V L2 (T2 S2) V2 O2 X
        - L2 S2 V2 O2 L (Xb T2) S V X
        - nếu khi ấy công ty trả cô ấy lương cao hơn thì liệu có nghỉ việc không?
    past-mistakes.1:
      say: X lẽ_ra=should:lẽ_ra@should-have-with(lẽ_ra) | S tôi=i | V nên=should đọc=read | O hợp_đồng=contract | M kỹ=carefully:kỹ hơn=more .
      also:
        - (S X) V (O M)
        - lẽ ra tôi nên đọc kỹ hợp đồng hơn.
        - tôi lẽ ra nên đọc kỹ hợp đồng hơn.
      not: lẽ_ra tôi nên đọc > tôi nên lẽ_ra đọc @word-before-word(lẽ_ra,nên) / lẽ_ra tôi đọc nên @word-before-word(nên,đọc) / lẽ_ra tôi nên có đọc @word-not-needed(có)
    past-mistakes.2:
      say: X lẽ_ra=should:lẽ_ra@should-have-with(lẽ_ra) | S ông=you:ông | V nên=should hỏi_ý_kiến=consult | O bác_sĩ=doctor | L2 trước_khi=before:trước_khi | V2 uống=take-medicine | O2 thuốc=medication này=this .
      also:
        - S X V O L2 V2 O2
        - L2 V2 O2 , (X S) V O
        - X L2 V2 O2 , S V O
    past-mistakes.3:
      say: X lẽ_ra=should:lẽ_ra@should-have-with(lẽ_ra) | S chúng_mình=we:chúng_mình | V không=not nên=should tiêu=spend | O hết=all:hết tiền_tiết_kiệm=savings | M vào=into>on đồ_nội_thất=furniture .
      also: S X V O M
      not: không nên tiêu > không tiêu nên @word-before-word(nên,tiêu) / không nên có tiêu @word-not-needed(có) / không nên là tiêu @plain-verb-with(nên)
    past-mistakes.4:
      say: X đáng_lẽ=should:đáng_lẽ@should-have-with(đáng_lẽ) | S nhà_sản_xuất=manufacturer | V phải=must cảnh_báo=warn | O khách_hàng=customer | M về=about [ những=PLURAL ] dây_điện=cable bị_lỗi=faulty .
      also:
        - S X V O M
        - đáng lẽ nhà sản xuất phải cảnh báo những khách hàng về dây điện bị lỗi.
      not: đáng_lẽ nhà_sản_xuất phải > nhà_sản_xuất phải đáng_lẽ @word-before-word(đáng_lẽ,phải) / đáng_lẽ phải nhà_sản_xuất @subject-before-verb / đáng_lẽ nhà_sản_xuất phải để @plain-verb-with(phải)
    past-mistakes.5:
      say: Xc@question-particle-first(có_phải) có_phải=QUESTION | Xb lẽ_ra=should:lẽ_ra@should-have-with(lẽ_ra) | S tôi=i | V nên=should đáp_lại=respond | O lời_phê_bình=criticism của=of cô_ấy=she>her | M bình_tĩnh=calmly hơn=more | X không=QUESTION ?
      also:
        - (Xc Xb S) V (O M) X
        - (Xb S) V (O M) Xc X
    story.1:
      say: S ông_Silva=mr-silva | V trở_về=return | T sau=after một=one chuyến_đi=trip dài=long | L2 và=and | V2 thấy=see>find | O2 vườn=garden nhà=home | C2 đầy=full cỏ_dại=weed .
      clauses: 2=main
    story.2:
      say: S cháu=i:cháu | V xin_lỗi=sorry , | X2 lẽ_ra=should:lẽ_ra | S2 cháu=i:cháu | V2 không=not nên=should bỏ_bê=neglect | O2 khu=CLASSIFIER vườn=garden của=of ông=you:ông>your .
      clauses: 2=main
    story.3:
      say: T sau_đó=then , | S họ=they | V phát_hiện=discover | O một=one quả=CLASSIFIER bí_ngô=pumpkin khổng_lồ=enormous | P đằng_sau=behind hàng_rào_cây=hedge .
    story.4:
      say: L2 nếu=if | S2 ông=i:ông | V2 ở=be:ở | P2 nhà=home>here | L@correlative-opens-main(thì) thì=then:thì | S ông=i:ông | V đã=PAST nhổ=remove:nhổ | O cây=plant này=this | M cùng=together:cùng với=with cỏ_dại=weed | X rồi=already .
    story.5:
      say: S quả=CLASSIFIER bí_ngô=pumpkin | V đoạt=win:đoạt | O giải_thưởng=prize , | L2 và=and | T2 bây_giờ=now | S2 Omar=omar | M2 tự_hào=proudly | V2 gọi=call-name | O2 mình=self | C2 là=be người_làm_vườn=gardener .
      clauses: 2=main
  questions:
    - Quả bí ngô mọc ở đâu? | Đằng sau hàng rào cây. | Bên cạnh cổng. | Dưới ghế băng.
    - Vì sao cây bí ngô sống sót? | Vì Omar bỏ bê khu vườn. | Vì ngày nào Omar cũng tưới. | Vì ông Silva che chắn cho nó.

getting-things-done:
  title: Lo liệu công việc
  patterns:
    having-things-done:
      name: Nhờ hay thuê người làm
      shape:
        - S thuê người V O
        - S mang O đi V
        - S cho V O
      notes: have-done-with(thuê) have-done-with(cho) verbs-in-time-order
    making-and-letting:
      name: Bắt hay cho phép ai làm gì
      shape:
        - S bắt R V O
        - S khiến R V O
        - S cho R V O
      notes: causative-with(bắt) causative-with(khiến) permission-with(cho)
  sentences:
    having-things-done.1:
      say: S tôi=i | V [ đã=PAST ] mang=bring>repair@have-done-with(mang) | O máy_tính_xách_tay=laptop | Vb@verbs-in-time-order đi=go sửa=repair | P ở=at [ một=one ] cửa_hàng=store gần=near chợ=market .
      also:
        - tôi đã sửa máy tính xách tay ở một cửa hàng gần chợ.
        - tôi đã đi sửa máy tính xách tay ở một cửa hàng gần chợ.
        - tôi có mang máy tính xách tay đi sửa ở một cửa hàng gần chợ.
        - tôi đã mang máy tính xách tay sửa ở một cửa hàng gần chợ.
        - tôi có sửa máy tính xách tay ở một cửa hàng gần chợ.
      not: mang máy_tính_xách_tay đi sửa > có máy_tính_xách_tay sửa @have-done-with(mang) / sửa máy_tính_xách_tay đi mang @verbs-in-time-order / mang máy_tính_xách_tay là sửa @word-not-needed(là)
    having-things-done.2:
      say: T tuần=week sau=next | S chúng_tôi=we | V [ sẽ=FUTURE ] thuê=hire:thuê>paint@have-done-with(thuê) | R [ người=person ] | Vb sơn=paint | O trần=ceiling bếp=kitchen .
      also: S (T V-R-Vb-O)
      not: thuê người sơn > sơn thuê người / sơn người thuê @verbs-in-time-order / thuê người rằng sơn @word-not-needed(rằng)
    having-things-done.3:
      say: S tôi=i | V có_thể=can thuê=hire:thuê@have-done-with(thuê) | Vb dịch=translate | O bằng_tốt_nghiệp=diploma | M sang=into:sang tiếng_Anh=english | P ở_đâu=where ?
      also:
        - P S V Vb O M
        - S V P Vb O M
        - tôi có thể dịch bằng tốt nghiệp sang tiếng Anh ở đâu?
        - O S V Vb M P
    having-things-done.4:
      say: S ông=you:ông | V nên=should thuê=hire:thuê@have-done-with(thuê) | R [ người=person ] | Vb làm_sạch=clean-verb:làm_sạch | O ống_khói=chimney | T trước=before mùa_đông=winter .
      also:
        - T , S V R Vb O
        - S T V R Vb O
    having-things-done.5:
      say: S cô_Novak=ms-novak | V [ đã=PAST ] cho=CAUSATIVE@have-done-with(cho) in=print | O tờ_gấp=brochure mới=new | R cho=for hội_nghị=conference .
      not: đã cho in > đã in cho @word-before-word(cho,in) / đã khiến in @word-for-this-sense(cho,khiến) / đã là in @have-done-with(cho)
    making-and-letting.1:
      say: S khách_hàng=client | V [ đã=PAST ] bắt=CAUSATIVE>change@causative-with(bắt) | R chúng_tôi=we | Vb thay_đổi=change | O thiết_kế=design | T ba=three lần=time-occasion .
      also:
        - khách hàng đã ba lần bắt chúng tôi thay đổi thiết kế.
        - S V R Vb T O
        - khách hàng đã bắt chúng tôi ba lần thay đổi thiết kế.
      not: bắt chúng_tôi thay_đổi > bắt thay_đổi chúng_tôi @word-before-word(chúng_tôi,thay_đổi) / bắt chúng_tôi để thay_đổi @word-not-needed(để) / bắt với chúng_tôi thay_đổi @verb-takes-direct-object(bắt)
    making-and-letting.2:
      say: S bà_chủ_nhà=landlady | V cho_phép=let@permission-with(cho_phép) | R tôi=i | Vb cất=keep-store | O xe_đạp=bicycle | P ở=at dưới=under>in hầm=cellar .
      also:
        - bà chủ nhà cho phép tôi cất xe đạp dưới hầm.
        - bà chủ nhà cho phép tôi cất xe đạp ở hầm.
        - bà chủ nhà của tôi cho phép cất xe đạp ở dưới hầm.
        - bà chủ nhà của tôi cho phép cất xe đạp dưới hầm.
      not: cho_phép tôi cất > cho_phép cất tôi @word-before-word(tôi,cất) / cho_phép tôi là cất @word-not-needed(là) / cho_phép của tôi cất @verb-takes-direct-object(cho_phép)
    making-and-letting.3:
      say: S giai_điệu=melody này=this | T luôn=always | V khiến=CAUSATIVE>think@causative-with(khiến) | R tôi=i | Vb nhớ=remember>think | O [ đến=to>about ] vợ=wife [ mình=self>my ] .
      also: S V R T Vb O
      not: khiến tôi nhớ > khiến nhớ tôi @word-before-word(tôi,nhớ) / khiến tôi để nhớ @word-not-needed(để) / tôi khiến nhớ @receiver-after-verb
    making-and-letting.4:
      say: S [ anh=you:anh ] | V đừng=not:đừng+IMPERATIVE để=let:để@permission-with(để) | R [ con=CLASSIFIER ] chó=dog | Vb nhai=chew | O thảm=rug | X nhé=SOFTENER>please .
      also:
        - V R Vb O (X S)
        - S V R Vb O ~X
        - V R S Vb O X
    making-and-letting.5:
      say: T hôm_qua=yesterday | S Sara=sara và=and Omar=omar | V [ đã=PAST ] cho=let:cho@permission-with(cho) | R con_gái=daughter | Vb trang_trí=decorate | O bánh_ngọt=cake .
      also:
        - S (T V-R-Vb-O)
        - hôm qua Omar và Sara đã cho con gái trang trí bánh ngọt.
        - Omar và Sara đã cho con gái trang trí bánh ngọt hôm qua.
        - Omar và Sara hôm qua đã cho con gái trang trí bánh ngọt.
    story.1:
      say: S Omar=omar | V mang=bring>clean-verb | O bộ=CLASSIFIER com_lê=suit duy_nhất=only-adj | Vb@verbs-in-time-order đi=go giặt=clean-verb:giặt | L2 để=so-that>for | V2 dự=attend>for | O2 buổi_hoà_nhạc=concert của=of trường=school:trường .
    story.2:
      say: L2 trước_khi=before:trước_khi | V2 đi=go>leave , | S anh=he:anh | V cho=let:cho | R con_gái=daughter | Vb ngồi=sit | P trong=in>on lòng=lap | Vc ăn=eat | O anh_đào=cherry .
    story.3:
      say: S một=one vết_bẩn=stain màu=color:màu đỏ=red | V xuất_hiện=appear | P trên=on áo_khoác=jacket , | L2 và=and | S2 Sara=sara | V2 bắt=CAUSATIVE>stand | R2 anh=he:anh | V2b đứng=stand | M2 yên=still-motionless .
      clauses: 2=main
    story.4:
      say: S cô=she:cô | M bình_tĩnh=calmly | V cài=pin-verb | O một=one bông=CLASSIFIER hoa_tulip=tulip | P lên=up trên=on>over vết_bẩn=stain .
    story.5:
      say: P ở=at buổi_hoà_nhạc=concert , | S các=PLURAL đồng_nghiệp=colleague | V nói=say | L2 rằng=that-clause | T2 chưa=yet>never bao_giờ=ever:bao_giờ | S2 anh=he:anh | V2 trông=look-seem | C2 lịch_lãm=elegant đến_thế=so-degree .
      clauses: 2=O
  questions:
    - Vết bẩn do cái gì gây ra? | Quả anh đào. | Súp cà chua. | Sơn đỏ.
    - Sara giải quyết vấn đề thế nào? | Che vết bẩn đi. | Giặt áo khoác. | Mượn một bộ com lê.

cause-and-effect:
  title: Nguyên nhân và kết quả
  patterns:
    degree-and-result:
      name: Mức độ và kết quả
      shape:
        - S C đến nỗi S V
        - S V M đến mức S V
      notes: degree-result-with(đến_nỗi) degree-result-with(đến_mức)
    growing-together:
      name: Hai điều cùng thay đổi
      shape:
        - càng V , S càng V
        - S càng C thì S càng C
      notes: the-more-with(càng,càng) adverb-before-verb
  sentences:
    degree-and-result.1:
      say: S [ món=CLASSIFIER ] súp=soup | C mặn=salty | L2 đến_nỗi=so-degree:đến_nỗi>that-clause@degree-result-with(đến_nỗi) | S2 không_ai=nobody | V2 ăn=eat được=can:được .
      not: mặn đến_nỗi > đến_nỗi mặn @word-before-word(mặn,đến_nỗi) / mặn rằng @degree-result-with(đến_nỗi) / là mặn đến_nỗi @adjective-is-verb
    degree-and-result.2:
      say: S sương_mù=fog | C dày=dense | L2 đến_nỗi=so-degree:đến_nỗi>that-clause@degree-result-with(đến_nỗi) | S2 chúng_tôi=we | V2 không=not [ nhìn=look ] thấy=see | O2 [ cây=CLASSIFIER ] cầu=bridge .
      also: sương mù dày đến nỗi chúng tôi nhìn không thấy cây cầu.
      not: dày đến_nỗi > đến_nỗi dày @word-before-word(dày,đến_nỗi) / dày rằng / dày để @degree-result-with(đến_nỗi)
    degree-and-result.3:
      say: S cô_ấy=she | V nói=speak | M tự_tin=confidently | L2 đến_mức=so-degree:đến_mức>that-clause@degree-result-with(đến_mức) | S2 [ các=PLURAL ] nhà_đầu_tư=investor | V2 tin=believe | O2 từng=every:từng lời=word:lời .
      not: tự_tin đến_mức > đến_mức tự_tin @word-before-word(tự_tin,đến_mức) / tự_tin rằng / tự_tin như @degree-result-with(đến_mức)
    degree-and-result.4:
      say: S hôm=day:hôm đó=that | C mệt_mỏi=exhausting | L2 đến_nỗi=so-degree:đến_nỗi>that-clause@degree-result-with(đến_nỗi) | S2 tôi=i | V2 ngủ_thiếp_đi=fall-asleep | T2 trong=in>at bữa_tối=dinner .
      also:
        - S C L2 T2 S2 V2
        - (S S2) C L2 V2 T2
        - (S S2) C L2 T2 V2
    degree-and-result.5:
      say: V [ có=exist ] | S nhiều=many ứng_viên=candidate | L2 đến_mức=so-degree:đến_mức>that-clause@degree-result-with(đến_mức) | S2 [ các=PLURAL cuộc=CLASSIFIER ] phỏng_vấn=job-interview | V2 kéo_dài=last-verb | T2@duration-after-verb cả=whole:cả>all tuần=week .
      also:
        - ứng viên nhiều đến mức các cuộc phỏng vấn kéo dài cả tuần.
        - có nhiều ứng viên đến mức cuộc phỏng vấn kéo dài cả tuần.
        - ứng viên nhiều đến mức cuộc phỏng vấn kéo dài cả tuần.
        - các ứng viên nhiều đến mức cuộc phỏng vấn kéo dài cả tuần.
    growing-together.1:
      say: X2 càng=more:càng@the-more-with(càng,càng) | V2 luyện_tập=practice-verb , | S tôi=i | V nói=speak | X@particle-before-focus(càng) càng=more:càng | M tự_tin=confidently [ hơn=more ] .
      also:
        - X2 V2 , S X V M
        - S X2 V2 (X V) M
        - càng luyện tập, tôi càng tự tin nói hơn.
      not: càng luyện_tập > luyện_tập càng @adverb-before-verb / hơn luyện_tập / rất luyện_tập @the-more-with(càng,càng)
    growing-together.2:
      say: S2 khoản_vay=loan | C2 càng=more:càng@the-more-with(càng,càng) lớn=large>big | L@correlative-opens-main(thì) [ thì=then:thì ] | S tiền_trả_góp=payment:tiền_trả_góp hằng_tháng=monthly | C càng=more:càng cao=high .
      also:
        - khoản vay càng lớn thì hằng tháng tiền trả góp càng cao.
        - khoản vay càng cao thì tiền trả góp hằng tháng càng lớn.
      not: khoản_vay càng lớn > càng lớn khoản_vay @subject-before-complement / khoản_vay lớn càng @word-before-word(càng,lớn) / khoản_vay rất lớn @the-more-with(càng,càng)
    growing-together.3:
      say: S2 [ anh=you:anh ] | X2 càng=more:càng@the-more-with(càng,càng) | V2 dụi=rub | L@correlative-opens-main(thì) [ thì=then:thì ] | S mắt=eye | X càng=more:càng | V ngứa=itch .
      also:
        - anh càng dụi mắt thì càng ngứa.
        - càng dụi thì mắt anh càng ngứa.
        - càng dụi mắt thì anh càng ngứa.
        - anh càng dụi thì càng ngứa mắt.
        - càng dụi thì anh càng ngứa mắt.
        - mắt anh càng dụi thì càng ngứa.
    growing-together.4:
      say: S2 chúng_ta=we:chúng_ta | X2 càng=more:càng@the-more-with(càng,càng) | V2 dùng=use | O2 ít=little-amount>less nhựa=plastic | L@correlative-opens-main(thì) [ thì=then:thì ] | M@manner-before-verb càng=more:càng ít=little-amount>less | V gây_hại=harm-verb | O [ cho=for ] môi_trường=environment .
      also:
        - X2 V2 O2 L S2 M V O
        - chúng ta càng ít dùng nhựa thì càng ít gây hại cho môi trường.
        - càng ít dùng nhựa thì chúng ta càng ít gây hại cho môi trường.
        - chúng ta dùng càng ít nhựa thì càng ít gây hại cho môi trường.
        - chúng ta dùng nhựa càng ít thì càng ít gây hại cho môi trường.
        - chúng ta dùng nhựa càng ít thì gây hại cho môi trường càng ít.
        - dùng càng ít nhựa thì chúng ta càng ít gây hại cho môi trường.
        - chúng ta càng dùng ít nhựa thì càng gây hại ít cho môi trường.
        - càng dùng ít nhựa thì chúng ta càng gây hại ít cho môi trường.
        - chúng ta dùng càng ít nhựa thì gây hại cho môi trường càng ít.
    growing-together.5:
      say: S2 hạn_hán=drought | X2 càng=more:càng>long-time@the-more-with(càng,càng) | V2 kéo_dài=last-verb | L@correlative-opens-main(thì) [ thì=then:thì ] | S lúa_mì=wheat | C càng=more:càng đắt=expensive .
      not: lúa_mì càng đắt > càng đắt lúa_mì @subject-before-complement / lúa_mì đắt càng @word-before-word(càng,đắt) / lúa_mì đắt nhất @the-more-with(càng,càng)
    story.1:
      say: S con=CLASSIFIER mèo=cat của=of ông_Silva=mr-silva | V leo=climb | P lên=up cây_thông=pine-tree | M cao=high-adv | L2 đến_nỗi=so-degree:đến_nỗi>that-clause | S2 không_ai=nobody | V2 với_tới=reach:với_tới được=can:được .
    story.2:
      say: S2 hàng_xóm=neighbor | X2 càng=more:càng | V2 hét=shout | M2 to=loudly , | S nó=it | X càng=more:càng | V bò=crawl ra=out | M xa=far | P dọc_theo=along cành_cây=branch .
    story.3:
      say: S Leo=leo | V trèo=climb:trèo | P lên=up cây=tree , | L2 nhưng=but | C2 sợ=scared | L3 đến_mức=so-degree:đến_mức>that-clause | V3 không=not cử_động=move được=can:được .
      clauses: 2=main 3=under-2
    story.4:
      say: S con=CLASSIFIER mèo=cat | V ngáp=yawn , | V2 bước=step-verb:bước | P2 qua=through>over người=body:người anh=he:anh | L3 rồi=then:rồi>and | V3 xuống=descend | V3b@verbs-in-time-order ăn_tối=eat+dinner .
      clauses: 2=main 3=main
    story.5:
      say: S ông_Silva=mr-silva | V mang=bring | O thang=ladder | Vb đến=DIRECTIONAL>bring | L2 và=and | V2 hứa=promise | V2b không=not kể=tell:kể | R2 với=with nhà_báo=journalist nào=any:nào .
      clauses: 2=main
  questions:
    - Vì sao Leo không cử động nữa? | Vì anh ấy sợ. | Vì anh ấy bị thương. | Vì áo anh ấy bị mắc vào cây.
    - Cuối cùng ai cần đến cái thang? | Leo. | Con mèo. | Một đứa trẻ hàng xóm.

in-what-order:
  title: Trước và sau
  patterns:
    earlier-past:
      name: Việc đã xảy ra từ trước
      shape: khi S V thì S đã V rồi
      notes: earlier-past-with(đã) already-with(rồi)
    time-limits:
      name: Mốc bắt đầu và mốc kết thúc
      shape:
        - S V ngay khi S V
        - S V cho đến khi S V
      notes: as-soon-as-with(ngay_khi) until-with(cho_đến_khi)
  sentences:
    earlier-past.1:
      say: L2 khi=when-link | S2 tôi=i | V2 đến=reach | L@correlative-opens-main(thì) thì=then:thì | S đại_sứ_quán=embassy | V đã=PAST>already@earlier-past-with(đã) đóng_cửa=close:đóng_cửa | X [ rồi=already ] .
      also:
        - S V (X L2-S2-V2) ~L
        - khi tôi đến đại sứ quán thì đã đóng cửa rồi.
        - khi tôi đến thì đại sứ quán đóng cửa rồi.
        - S2 V2 L S V X ~L2
        - L2 S2 V2 , S V X ~L
        - tôi đến đại sứ quán thì đã đóng cửa rồi.
      not: đã đóng_cửa rồi > đóng_cửa đã rồi @marker-before-verb(đã) / đã rồi đóng_cửa @marker-after-verb(rồi) / sẽ đóng_cửa rồi @earlier-past-with(đã)
    earlier-past.2:
      say: S Mia=mia | V nhận_ra=realize | L2 [ rằng=that-clause ] | S2 [ mình=self>she ] | V2 [ đã=PAST@earlier-past-with(đã) ] hiểu_nhầm=misunderstand | O2 câu_hỏi=question [ của=of ] khách_hàng=client .
      clauses: 2=O
      also: Mia đã nhận ra rằng mình hiểu nhầm câu hỏi của khách hàng.
      not: mình đã hiểu_nhầm > mình hiểu_nhầm đã @marker-before-verb(đã) / đã mình hiểu_nhầm @word-before-word(mình,đã) / mình đã sự hiểu_nhầm @word-not-needed(sự)
    earlier-past.3:
      say: L2 khi=when-link | S2 thợ_ống_nước=plumber | V2 đến=arrive | L@correlative-opens-main(thì) [ thì=then:thì ] | S chúng_tôi=we | V đã=PAST>already@earlier-past-with(đã) sửa=fix [ xong=RESULTATIVE ] | O chỗ_rò=leak-noun | X [ rồi=already ] .
      also:
        - S V O X L2 S2 V2
        - S2 V2 L S V O X ~L2
        - L2 S2 V2 L O S V X
        - khi thợ ống nước đến thì chúng tôi đã sửa chỗ rò xong rồi.
        - khi thợ ống nước đến thì chúng tôi sửa xong chỗ rò rồi.
        - chúng tôi đã sửa chỗ rò xong rồi khi thợ ống nước đến.
        - khi thợ ống nước đến thì chúng tôi sửa chỗ rò xong rồi.
      not: đã sửa xong > sửa xong đã @marker-before-verb(đã) / đã xong sửa @result-after-verb / đang sửa xong @earlier-past-with(đã)
    earlier-past.4:
      say: L2 trước_khi=before:trước_khi | V2 [ bắt_đầu=start ] học=study | O2 sinh_học=biology , | S em=you:em | V [ đã=PAST@earlier-past-with(đã) ] từng=ever dùng=use | O kính_hiển_vi=microscope | X chưa=yet+QUESTION ?
      also:
        - S V O (L2-V2-O2 X)
        - trước khi bắt đầu học sinh học, em đã dùng kính hiển vi chưa?
        - em đã dùng kính hiển vi trước khi bắt đầu học sinh học chưa?
        - S L2 V2 O2 V O X
        - trước khi em bắt đầu học sinh học, đã từng dùng kính hiển vi chưa?
    earlier-past.5:
      say: S [ các=PLURAL ] hành_khách=passenger | C [ rất=very ] giận_dữ=furious | L2 vì=because | S2 đồ_đạc=belongings của=of họ=they>their | V2 [ đã=PAST@earlier-past-with(đã) ] biến_mất=vanish .
      also:
        - L2 S2 V2 , S C
        - các hành khách đã rất giận dữ vì đồ đạc của họ biến mất.
        - vì đồ đạc của các hành khách đã biến mất, họ rất giận dữ.
        - các hành khách rất giận dữ vì đồ đạc đã biến mất.
        - các hành khách đã rất giận dữ vì đồ đạc biến mất.
        - vì đồ đạc đã biến mất, các hành khách rất giận dữ.
    time-limits.1:
      say: S em=i:em | V [ sẽ=FUTURE ] gọi_điện=call | R cho=to:cho anh=you:anh | L2 ngay_khi=as-soon-as@as-soon-as-with(ngay_khi) | S2 hội_thảo=seminar | V2 kết_thúc=end-verb .
      also:
        - L2 (S2 V2) , S V R / S V R L2 V2 S2
        - em sẽ gọi điện anh ngay khi hội thảo kết thúc.
      not: ngay_khi hội_thảo kết_thúc > hội_thảo kết_thúc ngay_khi @linker-first / sớm hội_thảo kết_thúc @as-soon-as-with(ngay_khi) / ngay_khi hội_thảo sẽ kết_thúc @word-not-needed(sẽ)
    time-limits.2:
      say: S [ anh=you:anh ] | V khuấy=stir | M nhẹ_nhàng=gently | O hỗn_hợp=mixture | L2 cho_đến_khi=until@until-with(cho_đến_khi) | C2 mịn=smooth .
      also:
        - S (V O M / M V O) L2 C2
        - S (V M) L2 O C2
    time-limits.3:
      say: L2 ngay_khi=as-soon-as@as-soon-as-with(ngay_khi) | S2 nhạc_trưởng=conductor | V2 xuất_hiện=appear , | S khán_giả=audience | V [ đã=PAST ] bắt_đầu=begin | Vb vỗ_tay=clap .
      also:
        - S V Vb L2 S2 V2
        - ngay khi nhạc trưởng xuất hiện, khán giả đã vỗ tay.
    time-limits.4:
      say: S chúng_tôi=we | V không_thể=can:không_thể+not bắt_đầu=start | O dự_án=project | L2 cho_đến_khi=until@until-with(cho_đến_khi) | V2 nhận_được=receive | O2 [ khoản=CLASSIFIER ] thanh_toán=payment .
      also:
        - L2 V2 O2 , S V O
        - dự án không thể bắt đầu cho đến khi chúng tôi nhận được khoản thanh toán.
        - V O L2 S V2 O2
      not: cho_đến_khi nhận_được > nhận_được cho_đến_khi @linker-first / cho nhận_được @until-with(cho_đến_khi) / cho_đến_khi không nhận_được @word-not-needed(không)
    time-limits.5:
      say: S [ những=PLURAL ] người_đi_bộ=pedestrian | M kiên_nhẫn=patiently | V đợi=wait | L2 cho_đến_khi=until@until-with(cho_đến_khi) | S2 đèn_giao_thông=traffic-light | V2 chuyển=become:chuyển | C2 [ sang=into:sang ] [ màu=color:màu ] xanh=green:xanh .
      also:
        - S V M L2 S2 V2 C2
        - những người đi bộ kiên nhẫn đợi cho đến khi đèn giao thông xanh.
        - những người đi bộ kiên nhẫn đợi đèn giao thông chuyển sang màu xanh.
      not: đợi cho_đến_khi > cho_đến_khi đợi @clause-after-main / đợi rằng / đợi trong @until-with(cho_đến_khi)
    story.1:
      say: S Nina=nina | V làm=do>work | O luận_văn=thesis | L2 cho_đến_khi=until | S2 máy_tính_xách_tay=laptop | M2 bỗng=suddenly | V2 hỏng=break-down | T2 lúc=at:lúc rạng_sáng=dawn .
    story.2:
      say: S cô=she:cô | T chưa=yet>never bao_giờ=ever:bao_giờ | V tạo=create>make | O bản_sao_lưu=backup , | L2 nên=so | M2 vừa=while:vừa khóc=cry>tear | V2 vừa=while:vừa gọi_điện=call | R2 cho=to:cho Tom=tom .
      clauses: 2=main
    story.3:
      say: L2 ngay_khi=as-soon-as | V2 nghe=hear:nghe | O2 tin=news , | S anh=he:anh | V mang=bring đến=DIRECTIONAL | R cho=to:cho cô=she:cô | O một=one bản=copy:bản in=print .
    story.4:
      say: S cô=she:cô | V quên=forget mất=RESULTATIVE | L2 rằng=that-clause | T2 hôm=day:hôm>on Chủ_nhật=sunday | S2 mình=self>she | V2 đã=PAST gửi=send | R2 cho=to:cho anh=he:anh | O2 một=one bản_nháp=draft .
      clauses: 2=O
    story.5:
      say: S anh=i:anh | V chẳng=not:chẳng hiểu=understand | O gì=what>nothing cả=EMPHASIS , | L2 nhưng=but | R2 khách=customer:khách nào=any:nào>every | S2 anh=i:anh | X2 cũng=also | M2 tự_hào=proudly | V2 đem=take-somewhere ra=out khoe=show:khoe !
      clauses: 2=main
  questions:
    - Nina đã quên điều gì? | Việc Tom có một bản nháp. | Mật khẩu của mình. | Ngày thi của mình.
    - Tom đã làm gì với bản luận văn? | Đem khoe với khách. | Sửa các lỗi trong đó. | Viết công thức nấu ăn lên đó.

making-a-case:
  title: Lập luận
  patterns:
    adding-a-point:
      name: Thêm một ý mạnh hơn
      shape:
        - S không chỉ V mà còn V
        - S không những C mà còn C
      notes: not-only-with(không_chỉ,mà_còn) not-only-with(không_những,mà_còn)
    one-or-none:
      name: Một trong hai, hoặc cả hai đều không
      shape:
        - hoặc … hoặc …
        - S không V , cũng không V
        - cả … lẫn … đều không V
      notes: either-or-with(hoặc) neither-nor-with(đều_không) fixed-pair(cả,lẫn)
  sentences:
    adding-a-point.1:
      say: S căn_hộ=apartment này=this | C không_chỉ=not+only@not-only-with(không_chỉ,mà_còn) ấm_cúng=cozy | Cb mà_còn=but+also vừa_túi_tiền=affordable .
      also: căn hộ này không chỉ vừa túi tiền mà còn ấm cúng.
      not: mà_còn vừa_túi_tiền > nhưng vừa_túi_tiền / và vừa_túi_tiền @fixed-pair(không_chỉ,mà_còn) / vừa_túi_tiền mà_còn @word-before-word(mà_còn,vừa_túi_tiền)
    adding-a-point.2:
      say: S năng_lượng=energy mặt_trời=solar | C không_những=not+only@not-only-with(không_những,mà_còn) sạch=clean hơn=more | Cb mà_còn=but+also rẻ=cheap | M hơn=than than_đá=coal .
      also:
        - năng lượng mặt trời không những sạch hơn than đá mà còn rẻ hơn.
        - năng lượng mặt trời không những sạch mà còn rẻ hơn than đá.
        - năng lượng mặt trời không những rẻ hơn mà còn sạch hơn than đá.
        - năng lượng mặt trời không những rẻ hơn than đá mà còn sạch hơn.
        - không những năng lượng mặt trời sạch hơn mà còn rẻ hơn than đá.
      not: mà_còn rẻ > nhưng rẻ / hoặc rẻ @fixed-pair(không_những,mà_còn) / rẻ mà_còn @word-before-word(mà_còn,rẻ)
    adding-a-point.3:
      say: S cháu=you:cháu | X không_chỉ=not+only@not-only-with(không_chỉ,mà_còn) | V xác_định=identify [ được=RESULTATIVE ] | O vấn_đề=problem | L2 mà_còn=but+also | V2 tìm_ra=find:tìm_ra | O2 giải_pháp=solution .
      clauses: 2=main
      also:
        - cháu không chỉ xác định vấn đề mà còn tìm ra được giải pháp.
        - cháu không chỉ tìm ra được vấn đề mà còn xác định giải pháp.
        - cháu không chỉ tìm ra vấn đề mà còn xác định được giải pháp.
    adding-a-point.4:
      say: S vắc_xin=vaccine | X không_chỉ=not+only@not-only-with(không_chỉ,mà_còn) | V bảo_vệ=protect | O con_em=child:con_em chúng_ta=we:chúng_ta>our | L2 mà_còn=but+also | V2 bảo_vệ=protect | O2 cả=whole:cả cộng_đồng=community .
      clauses: 2=main
      also:
        - S V X O L2 O2 ~V2
        - vắc xin không chỉ bảo vệ con em mà còn bảo vệ cả cộng đồng chúng ta.
        - vắc xin không chỉ bảo vệ con em chúng ta mà còn bảo vệ cộng đồng.
        - S X V O L2 O2 ~V2
    adding-a-point.5:
      say: S cô_ấy=she | X không_chỉ=not+only@not-only-with(không_chỉ,mà_còn) | V là=be | C đồng_nghiệp=colleague | L2 mà_còn=but+also | V2 là=be | C2 bạn=friend thân=close-adj nhất=most của=of tôi=i>my .
      clauses: 2=main
      also: cô ấy không chỉ là đồng nghiệp của tôi mà còn là bạn thân nhất.
      not: mà_còn là > nhưng là / hoặc là @fixed-pair(không_chỉ,mà_còn) / là mà_còn @word-before-word(mà_còn,là)
    one-or-none.1:
      say: S chúng_ta=we:chúng_ta | V có_thể=can | L@linker-before-verb [ hoặc=either ] | Vb hoãn=postpone | O hội_nghị=conference | L2 hoặc=or@either-or-with(hoặc) | V2 tổ_chức=hold-event | M2 trực_tuyến=online .
      clauses: 2=main
      also:
        - (L S) V Vb O L2 V2 M2
        - S V L Vb L2 V2 O M2
        - S V L V2 O M2 L2 Vb
        - S V L V2 M2 L2 Vb O
    one-or-none.2:
      say: S tôi=i | V không=not>neither có=have | O [ cả=both:cả ] thời_gian=time lẫn=and:lẫn>nor@neither-nor-with(lẫn) sức_lực=energy:sức_lực | M [ để=so-that>for ] tranh_cãi=argue:tranh_cãi>argument-quarrel .
      also: tôi không có cả sức lực lẫn thời gian để tranh cãi.
      not: cả thời_gian lẫn sức_lực > lẫn thời_gian cả sức_lực @word-before-word(cả,lẫn) / cả thời_gian nhưng sức_lực / cả thời_gian không sức_lực @fixed-pair(cả,lẫn)
    one-or-none.3:
      say: S chị=you:chị | V có_thể=can nộp=submit | O đơn=application | M trực_tuyến=online | Mb hoặc=or@either-or-with(hoặc) trực_tiếp=in-person .
      also: chị có thể nộp đơn trực tiếp hoặc trực tuyến.
      not: trực_tuyến hoặc trực_tiếp > trực_tuyến trực_tiếp hoặc / hoặc trực_tuyến trực_tiếp @word-before-word(hoặc,trực_tiếp) / trực_tuyến liệu trực_tiếp @either-or-with(hoặc)
    one-or-none.4:
      say: S [ cả=both:cả>neither ] người_bán=seller lẫn=and:lẫn>nor nhà_sản_xuất=manufacturer | X [ đều=all:đều@sums-up-before-verb(đều) ] | V không=not@neither-nor-with(đều_không) trả_lời=answer | O khiếu_nại=complaint của=of tôi=i>my .
      also:
        - cả nhà sản xuất lẫn người bán đều không trả lời khiếu nại của tôi.
        - O , S X V
      not: đều không trả_lời > không đều trả_lời @word-before-word(đều,không) / không trả_lời đều @sums-up-before-verb(đều) / đều trả_lời không @negation-before-verb
    one-or-none.5:
      say: L [ hoặc_là=either:hoặc_là ] | S nhiệt_kế=thermometer này=this | C bị_lỗi=faulty , | L2 hoặc_là=or:hoặc_là@either-or-with(hoặc_là) | S2 em=you:em | V2 [ bị=suffer:bị>have ] | O2 sốt=fever cao=high .
      clauses: 2=main
      also: L S2 V2 O2 , L2 S C
    story.1:
      say: S món_tráng_miệng=dessert mới=new của=of Tom=tom | X không_chỉ=not+only | V có=have>contain | O đào=peach | L2 mà_còn=but+also | V2 có=have>contain | O2 cả=even:cả ô_liu=olive .
      clauses: 2=main
    story.2:
      say: S cả=both:cả>neither Mia=mia lẫn=and:lẫn>nor Leo=leo | X đều=all:đều | V không=not ăn=eat nổi=can:nổi | O quá=too>more một=one thìa=spoonful .
    story.3:
      say: X nói_thật=frankly , | S em=you:em | V phải=must | L@linker-before-verb hoặc=either | Vb thay_đổi=change | O công_thức=recipe , | L2 hoặc=or | V2 tìm=look-for>find | O2 những=PLURAL người=CLASSIFIER bạn=friend dũng_cảm=brave hơn=more .
      clauses: 2=main
    story.4:
      say: M hơi=slightly tự_ái=offended , | S Tom=tom | V thêm=add | O một_ít=some giấm=vinegar | L2 rồi=then:rồi>and | V2 dọn=serve:dọn | O2 món_tráng_miệng=dessert | V2b ra=out+DIRECTIONAL>serve | C2 làm=as:làm salad=salad .
      clauses: 2=main
    story.5:
      say: S các=PLURAL bạn=friend anh=he:anh>his | V ăn=eat | O hết_sạch=everything:hết_sạch | L2 và=and | V2 gọi=call-name | O2 anh=he:anh | C2 là=be thiên_tài=genius .
      clauses: 2=main
  questions:
    - Tom cho thêm gì vào món ăn? | Giấm. | Mật ong. | Kem.
    - Mia và Leo thấy món salad thế nào? | Rất ngon. | Quá chua. | Quá ngọt.

adding-detail:
  title: Thêm chi tiết
  patterns:
    owner-or-place:
      name: Miêu tả qua quan hệ sở hữu hay nơi chốn
      shape:
        - S V O có S V
        - S là C nơi S V
      notes: whose-with(có) where-clause-with(nơi) relative-after-noun
    extra-information:
      name: Nhân tiện nói thêm
      shape:
        - S , vốn V , V O
        - S , người V , V O
      notes: extra-information relative-after-noun
  sentences:
    owner-or-place.1:
      say: S tôi=i | V có=have | O [ một=one ] [ người=CLASSIFIER ] đồng_nghiệp=colleague | L2 có=have>whose-link@whose-with(có) | S2 con_gái=daughter | V2 chơi=play-music | O2 đàn_cello=cello .
      clauses: 2=in-O
      not: có con_gái chơi > của_ai con_gái chơi / ai con_gái chơi @whose-with(có) / có chơi con_gái @subject-before-verb
    owner-or-place.2:
      say: S đây=this:đây | V là=be | C [ ngôi=CLASSIFIER ] nhà=house>cottage [ nhỏ=small ] | L2 [ nơi=where-link@where-clause-with(nơi) ] | S2 chúng_tôi=we | V2 [ đã=PAST ] trải_qua=spend-time:trải_qua | O2 mùa_hè=summer đầu_tiên=first | M2 cùng_nhau=together .
      clauses: 2=in-C
      also: đây là ngôi nhà nhỏ nơi chúng tôi đã cùng nhau trải qua mùa hè đầu tiên.
      not: nơi chúng_tôi > ở_đâu chúng_tôi @word-for-this-sense(nơi,ở_đâu) / chúng_tôi nơi @relative-word-first / rằng chúng_tôi @where-clause-with(nơi)
    owner-or-place.3:
      say: S [ những=PLURAL ] hành_khách=passenger | L2 có=have>whose-link@whose-with(có) | S2 chuyến_bay=flight | V2 bị=suffer:bị+PASSIVE huỷ=cancel | V sẽ=FUTURE nhận_được=receive | O tiền_bồi_thường=compensation .
      clauses: 2=in-S
      also:
        - S V2 S2 V O ~L2
        - những hành khách có chuyến bay bị huỷ nhận được tiền bồi thường.
        - hành khách có những chuyến bay bị huỷ sẽ nhận được tiền bồi thường.
      not: có chuyến_bay > của_ai chuyến_bay / ai chuyến_bay / là chuyến_bay @whose-with(có)
    owner-or-place.4:
      say: S chị=you:chị | V [ có=QUESTION ] biết=know | O chỗ=place nào=any:nào>where-link@where-clause-with(chỗ_nào) | S2 [ tôi=i ] | V2 [ có_thể=can ] thuê=rent-verb | O2 xe_tay_ga=scooter | X không=QUESTION ?
      clauses: 2=in-O
      also:
        - S V S2 V2 O2 O X
        - chị biết có chỗ nào tôi có thể thuê xe tay ga không?
        - chị có biết chỗ tôi có thể thuê xe tay ga không?
        - chị có biết chỗ thuê xe tay ga nào không?
    owner-or-place.5:
      say: S Leo=leo | V [ đã=PAST ] phỏng_vấn=interview-verb | O một=one tác_giả=author | L2 có=have>whose-link@whose-with(có) | S2 [ cuốn=CLASSIFIER ] tiểu_thuyết=novel đầu_tay=first:đầu_tay | V2 trở_thành=become | C2 sách_bán_chạy=bestseller .
      clauses: 2=in-O
      also:
        - Leo phỏng vấn một tác giả có cuốn tiểu thuyết đầu tay đã trở thành sách bán chạy.
        - Leo đã phỏng vấn một tác giả có tiểu thuyết đầu tay trở thành cuốn sách bán chạy.
        - Leo đã phỏng vấn tác giả có cuốn tiểu thuyết đầu tay trở thành sách bán chạy.
        - Leo đã phỏng vấn tác giả có tiểu thuyết đầu tay trở thành một cuốn sách bán chạy.
    extra-information.1:
      say: S [ ông=CLASSIFIER ] hàng_xóm=neighbor [ của=of ] tôi=i>my , | V2 [ vốn=RELATIVE@extra-information ] là=be | C2 kỹ_sư=engineer về_hưu=retired , | V [ đã=PAST ] sửa=repair | O kính_thiên_văn=telescope | R cho=for tôi=i>my .
      clauses: 2=in-S
      also:
        - S , V2 C2 , V R O
        - ông hàng xóm tôi, vốn là kỹ sư về hưu, đã sửa kính thiên văn của tôi.
        - ông hàng xóm của tôi, kỹ sư về hưu, đã sửa kính thiên văn cho tôi.
        - V2 C2 , S V (O R)
        - ông hàng xóm, vốn là kỹ sư về hưu, đã sửa kính thiên văn cho tôi.
        - ông hàng xóm của tôi, vốn là kỹ sư đã về hưu, sửa kính thiên văn cho tôi.
        - ông hàng xóm, vốn là kỹ sư về hưu, đã sửa kính thiên văn của tôi.
      not: vốn là kỹ_sư > ai là kỹ_sư @word-not-needed(ai) / là vốn kỹ_sư @word-before-word(vốn,là) / rằng là kỹ_sư @word-not-needed(rằng)
    extra-information.2:
      say: S xưởng_xay_xát=mill cũ=old , | V2 [ vốn=formerly:vốn@extra-information ] bỏ_trống=empty:bỏ_trống | T2@duration-after-verb [ suốt=throughout>for ] nhiều=many thập_kỷ=decade , | T nay=now:nay | V là=be | C [ một=one ] bảo_tàng=museum .
      clauses: 2=in-S
      also:
        - T S , V2 T2 , V C
        - V2 T2 , (S T) V C
        - S , T2 V2 , T V C
    extra-information.3:
      say: S cô_Novak=ms-novak , | L2 [ người=person+RELATIVE@extra-information ] | T2 ít_khi=seldom | V2 khen=praise | O2 ai=anyone:ai , | V [ đã=PAST ] gọi=call-name | O bản_phác_thảo=sketch của=of tôi=i>my | C là=be kiệt_tác=masterpiece .
      clauses: 2=in-S
      also: T2 V2 O2 , S V O C
      not: người ít_khi khen > ai ít_khi khen @word-for-this-sense(người,ai) / nơi ít_khi khen @word-for-this-sense(người,nơi) / người khen ít_khi @frequency-before-verb
    extra-information.4:
      say: S [ tấm=CLASSIFIER ] vải=fabric này=this , | L2 [ do=by:do+RELATIVE@extra-information ] | S2 tôi=i | V2 mua=buy | P2 ở=at>in Ấn_Độ=india , | V [ được=get:được+PASSIVE ] nhuộm=dye | M [ bằng=by ] tay=hand .
      clauses: 2=in-S
      also:
        - tấm vải do tôi mua ở Ấn Độ này được nhuộm bằng tay.
        - S V M , L2 S2 V2 P2
        - tấm vải này, được tôi mua ở Ấn Độ, nhuộm bằng tay.
    extra-information.5:
      say: S Leo=leo | T thường=often | V trở_về=return | P Cairo=cairo , | L2 nơi=where-link@where-clause-with(nơi) | S2 [ anh_ấy=he ] | V2 từng=once-formerly học=study | O2 báo_chí=journalism .
      clauses: 2=in-P
      not: nơi anh_ấy > ở_đâu anh_ấy @word-for-this-sense(nơi,ở_đâu) / anh_ấy nơi @relative-word-first / người anh_ấy @word-for-this-sense(nơi,người)
    story.1:
      say: S Mia=mia , | V2 vốn=RELATIVE mê=adore | O2 sách=book cũ=old , | V tìm_thấy=find | O một=one bức=CLASSIFIER ảnh=photo | P trong=in một=one cuốn=CLASSIFIER sách=book | Pb ở=at chợ=market .
      clauses: 2=in-S
    story.2:
      say: S bức=CLASSIFIER ảnh=photo>it | V chụp=show:chụp | O một=one phụ_nữ=woman trẻ=young | P trước=in-front:trước>on hiên=porch ngôi=CLASSIFIER nhà=house | L2 nơi=where-link | S2 ông_Silva=mr-silva | V2 đang=PROGRESSIVE sống=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V mang=bring | O bức=CLASSIFIER ảnh=photo | R đến=to cho=for ông_Silva=mr-silva , | S2 ông=he:ông>mr-silva | M2 lặng_lẽ=silently>silence | V2 ngắm_nhìn=gaze | O2 nó=it .
      clauses: 2=main
    story.4:
      say: S đây=this:đây | V là=be | C vợ=wife ông=i:ông>my , | A2@topic-first cuốn=CLASSIFIER sách=book yêu_thích=favorite của=of bà_ấy=she:bà_ấy>whose-link | S2 ông=i:ông | V2 đã=PAST cho=give>lend | R2 người_ta=people>someone | V2b mượn=borrow>lend | T2 cách_đây=ago bốn_mươi=forty năm=year .
      clauses: 2=main
    story.5:
      say: T sáng=morning:sáng hôm=day:hôm sau=next , | S ông=he:ông | V thấy=see>find | O cuốn=CLASSIFIER sách=book đó=that | P ngoài=outside-of:ngoài>on hiên=porch , | M kèm=with:kèm lời_nhắn=note của=of Mia=mia .
  questions:
    - Trước kia chuyện gì đã xảy ra với cuốn sách? | Ông Silva đã cho mượn. | Vợ ông đã bán đi. | Kẻ trộm đã lấy mất.
    - Sáng hôm sau, ông Silva thấy gì? | Cuốn sách yêu thích của vợ ông. | Một bức ảnh khác. | Một lá thư cũ.

decisions:
  title: Quyết định
  patterns:
    action-left-out:
      name: Thay thế hay bỏ qua một hành động
      shape:
        - thay vì V O , S V O
        - S V O mà không V O
      notes: instead-with(thay_vì) without-doing-with(mà_không)
    preferring-an-action:
      name: Thích việc này hơn việc kia
      shape:
        - S thà V còn hơn V
        - S thích V hơn là V
      notes: preference-with(thà) fixed-pair(thà,còn_hơn) than-with(hơn)
  sentences:
    action-left-out.1:
      say: L2 thay_vì=instead-of@instead-with(thay_vì) | V2 mua=buy | O2 máy_tính_xách_tay=laptop mới=new , | S tôi=i | V [ đã=PAST ] sửa=repair | O cái=CLASSIFIER cũ=old .
      also:
        - S V O L2 V2 O2
        - tôi đã sửa máy tính xách tay cũ thay vì mua cái mới.
        - thay vì mua cái mới, tôi đã sửa máy tính xách tay cũ.
        - thay vì mua mới, tôi đã sửa cái máy tính xách tay cũ.
        - tôi đã sửa cái máy tính xách tay cũ thay vì mua mới.
        - S , L2 V2 O2 , V O
        - thay vì mua mới, tôi đã sửa máy tính xách tay cũ.
        - tôi đã sửa máy tính xách tay cũ thay vì mua mới.
      not: thay_vì mua > mua thay_vì @linker-first / thay_vì của mua @word-not-needed(của) / thay_thế mua @word-for-this-sense(thay_vì,thay_thế)
    action-left-out.2:
      say: S anh_ấy=he | V [ đã=PAST ] ký=sign | O hợp_đồng_thuê_nhà=lease | L2 mà_không=without@without-doing-with(mà_không) | V2 hỏi_ý_kiến=consult | O2 luật_sư=lawyer .
      not: mà_không hỏi_ý_kiến luật_sư > hỏi_ý_kiến luật_sư mà_không / hỏi_ý_kiến mà_không luật_sư @linker-first / đừng hỏi_ý_kiến luật_sư @without-doing-with(mà_không)
    action-left-out.3:
      say: S chúng_ta=we:chúng_ta | V nên=should hợp_tác=cooperate | L2 thay_vì=instead-of@instead-with(thay_vì) | V2 đổ_lỗi=blame | O2 [ cho=to:cho ] nhau=each-other .
      also:
        - L2 V2 O2 , S V
        - S , L2 V2 O2 , V
      not: thay_vì đổ_lỗi > đổ_lỗi thay_vì @linker-first / thay_vì của đổ_lỗi @word-not-needed(của) / thay_thế đổ_lỗi @word-for-this-sense(thay_vì,thay_thế)
    action-left-out.4:
      say: S anh=you:anh | V có_thể=can hiểu=understand | O [ bộ=CLASSIFIER ] phim=movie này=this | L2 mà_không=without@without-doing-with(mà_không) | V2 [ cần=need ] đọc=read | O2 phụ_đề=subtitle | X không=QUESTION ?
      also: O S V L2 V2 O2 X
    action-left-out.5:
      say: L2 thay_vì=instead-of@instead-with(thay_vì) | V2 bán=sell | O2 [ cây=CLASSIFIER ] đàn_piano=piano , | S họ=they | V [ đã=PAST ] tặng=donate | O [ nó=it ] | R cho=to:cho [ một=one ] trường_học=school .
      also:
        - S V O2 R L2 V2 O
        - L2 V2 O , S V O2 R
        - S V O R L2 V2 O2
        - S , L2 V2 O2 , V O R
        - thay vì bán, họ đã tặng cho một trường học cây đàn piano.
        - thay vì bán cây đàn piano, họ đã tặng một trường học.
    preferring-an-action.1:
      say: S tôi=i | V thà=prefer:thà@preference-with(thà) | Vb đi_bộ=walk | L2 còn_hơn=than:còn_hơn | V2 đi=take-transport | O2 xe_buýt=bus đông_đúc=crowded:đông_đúc .
      also:
        - V S Vb L2 V2 O2
        - tôi thà đi bộ còn hơn đi bằng xe buýt đông đúc.
        - thà tôi đi bộ còn hơn đi bằng xe buýt đông đúc.
      not: thà đi_bộ còn_hơn > đi_bộ thà còn_hơn @word-before-word(thà,đi_bộ) / thà đi_bộ bằng / thà đi_bộ nhất @fixed-pair(thà,còn_hơn)
    preferring-an-action.2:
      say: S em=you:em | V thích=like>prefer | Vb thái=chop | O hành_tây=onion | L2 hay=or:hay@word-for-this-sense(hay,hoặc) | V2 gọt=peel | O2 khoai_tây=potato | M [ hơn=more>prefer ] ?
      clauses: 2=main
      also:
        - S V Vb O M L2 V2 O2
        - S V V2 O2 (L2-Vb-O M)
    preferring-an-action.3:
      say: S nhiều=many nhân_viên=employee | V thích=like>prefer | Vb làm_việc=work | P ở=at nhà=home | L2 hơn=than@preference-with(hơn) [ là=LINKER ] | V2 đến_công_ty=commute:đến_công_ty | T2 mỗi=every ngày=day .
      also: S V Vb P L2 T2 V2 / S V P Vb L2 (V2 T2)
      not: thích làm_việc ở nhà hơn > hơn thích làm_việc ở nhà @word-before-word(thích,hơn) / thích làm_việc ở nhà đến / thích làm_việc ở nhà với @than-with(hơn)
    preferring-an-action.4:
      say: S chúng_tôi=we | V thà=prefer:thà@preference-with(thà) | Vb mất=lose | O tiền=money | L2 còn_hơn=than:còn_hơn | V2 lừa_dối=deceive | O2 khách_hàng=client .
      also: V S Vb O L2 V2 O2
      not: còn_hơn lừa_dối khách_hàng > lừa_dối khách_hàng còn_hơn @linker-first / như lừa_dối khách_hàng / hoặc lừa_dối khách_hàng @fixed-pair(thà,còn_hơn)
    preferring-an-action.5:
      say: S Sara=sara | V thích=like>prefer | Vb giải_quyết=solve | O vấn_đề=problem | L2 hơn=than@preference-with(hơn) [ là=LINKER ] | V2 phàn_nàn=complain | O2 [ về=about chúng=they:chúng ] .
    story.1:
      say: S một=one bệnh_viện=hospital danh_tiếng=prestigious ở=at>in Canada=canada | V mời=invite>offer | R Sara=sara | Vb làm=do>job | C giám_đốc=director | M với=with mức=CLASSIFIER lương_cao=well-paid .
    story.2:
      say: L2 thay_vì=instead-of | V2 ăn_mừng=celebrate , | S cô=she:cô | V quét=sweep | O sân_hiên=terrace | L3 mà_không=without | V3 nói=say | O3 một=one lời=word:lời .
    story.3:
      say: X nói_thật=frankly , | S em=i:em | V thà=prefer:thà | Vb chữa_trị=treat-medically | O cho=for bệnh_nhân=patient | L2 còn_hơn=than:còn_hơn | V2 ngồi=sit họp=meeting:họp | T2@duration-after-verb cả=whole:cả>all ngày=day .
    story.4:
      say: L vậy_thì=then:vậy_thì | S chúng_mình=we:chúng_mình | V cứ=IMPERATIVE ở_lại=stay | P thị_trấn=town này=this , | L2 nơi=where-link | S2 em=you:em | V2 thấy=feel:thấy>be | C2 hạnh_phúc=happy:hạnh_phúc .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V thấy=feel:thấy>be | C nhẹ_nhõm=relieved , | L2 còn=and:còn | S2 Omar=omar | V2 thú_nhận=confess | L3 rằng=that-clause | X3@comment-first đằng_nào=anyway | S3 anh=he:anh | V3 cũng=also đã=PAST làm_mất=lose:làm_mất | O3 hộ_chiếu=passport của=of cả_nhà=family:cả_nhà>their .
      clauses: 2=main 3=O2
  questions:
    - Vì sao Sara không muốn nhận công việc đó? | Vì cô thích chữa bệnh hơn. | Vì lương thấp. | Vì Canada quá lạnh.
    - Omar thú nhận điều gì? | Anh đã làm mất hộ chiếu. | Anh đã mua vé. | Anh sợ đi máy bay.

in-a-meeting:
  title: Trong cuộc họp
  patterns:
    said-or-believed:
      name: Điều người ta nói hay tin
      shape:
        - nghe nói S V
        - S được cho là V
        - theo ước tính , S V
      notes: hearsay-with(nghe_nói) hearsay-with(được_cho_là)
    recommending-and-insisting:
      name: Khuyên và yêu cầu
      shape:
        - S khuyên R nên V O
        - S yêu cầu R phải V O
      notes: ask-someone-with(khuyên) advice-with(nên) necessity-with(phải)
  sentences:
    said-or-believed.1:
      say: V nghe_nói=hear+say@hearsay-with(nghe_nói) | S2 giám_đốc=director mới=new | C2 [ rất=very ] khắt_khe=demanding .
      clauses: 2=O
      also: S2 V C2
      not: nghe_nói > bị nghe_nói @word-not-needed(bị) / nói nghe @fixed-expression(nghe_nói) / nghe_nói của @word-not-needed(của)
    said-or-believed.2:
      say: S lợi_nhuận=profit của=of chúng_ta=we:chúng_ta>our | V [ được=get:được+PASSIVE ] dự_kiến=expect@hearsay-with(dự_kiến) | Vb [ sẽ=FUTURE ] tăng=rise | M đáng_kể=significantly | T [ vào=in:vào ] năm=year sau=next .
      also:
        - (T , S / S T) V Vb M
        - S V T Vb M
        - dự kiến lợi nhuận của chúng ta sẽ tăng đáng kể vào năm sau.
        - dự kiến vào năm sau lợi nhuận của chúng ta sẽ tăng đáng kể.
        - vào năm sau, dự kiến lợi nhuận của chúng ta sẽ tăng đáng kể.
        - lợi nhuận năm sau của chúng ta được dự kiến sẽ tăng đáng kể.
        - dự kiến lợi nhuận năm sau của chúng ta sẽ tăng đáng kể.
        - dự kiến lợi nhuận của chúng ta vào năm sau sẽ tăng đáng kể.
    said-or-believed.3:
      say: S người_ta=people | V cho_rằng=believe:cho_rằng@hearsay-with(cho_rằng) | S2 [ một=one sợi=CLASSIFIER ] dây_điện=cable bị_lỗi=faulty | V2 [ đã=PAST ] gây_ra=cause | O2 vụ_cháy=fire-blaze .
      clauses: 2=O
      also:
        - người ta cho rằng một dây điện bị lỗi đã gây ra vụ cháy.
        - người ta cho rằng sợi dây điện bị lỗi đã gây ra vụ cháy.
        - người ta cho rằng dây điện bị lỗi đã gây ra một vụ cháy.
      not: người_ta cho_rằng > nó là cho_rằng @people-in-general-with(người_ta) / cho_rằng người_ta @subject-before-verb / người_ta là cho_rằng @word-not-needed(là)
    said-or-believed.4:
      say: S hai=two tập_đoàn=corporation [ này=this ] | V được_cho_là=PASSIVE+believe:cho_là>report-verb@hearsay-with(được_cho_là) | Vb [ đang=PROGRESSIVE ] lên_kế_hoạch=plan-verb:lên_kế_hoạch | O sáp_nhập=merger .
      also:
        - hai tập đoàn này đang được cho là lên kế hoạch sáp nhập.
        - hai tập đoàn này được cho là đang lên kế hoạch để sáp nhập.
      not: được_cho_là đang lên_kế_hoạch > đang lên_kế_hoạch được_cho_là @word-before-word(được_cho_là,lên_kế_hoạch) / được_cho_là để lên_kế_hoạch @word-not-needed(để) / được_cho_là lên_kế_hoạch đang @marker-before-verb(đang)
    said-or-believed.5:
      say: X@comment-first [ theo=in-accordance-with ] ước_tính=estimate@hearsay-with(theo_ước_tính) , | S dự_án=project | V [ sẽ=FUTURE ] mất=take-time | T@duration-after-verb một=one thập_kỷ=decade .
      also:
        - S X V T
        - S V T , X
    recommending-and-insisting.1:
      say: S cháu=i:cháu | V khuyên=recommend@ask-someone-with(khuyên) | R cô=you:cô | Vb [ nên=should ] sao_lưu=backup:sao_lưu | O dữ_liệu=data .
      not: khuyên cô nên sao_lưu > khuyên cô sao_lưu nên @word-before-word(nên,sao_lưu) / khuyên cô để sao_lưu @word-not-needed(để) / khuyên đến cô nên sao_lưu @verb-takes-direct-object(khuyên)
    recommending-and-insisting.2:
      say: S cô_Novak=ms-novak | V [ nhất_quyết=insist:nhất_quyết ] yêu_cầu=require>insist@ask-someone-with(yêu_cầu) | R mọi=every:mọi nhân_viên=employee | C [ phải=must ] đúng_giờ=punctual .
      not: phải đúng_giờ > đúng_giờ phải @word-before-word(phải,đúng_giờ) / để đúng_giờ @word-not-needed(để) / phải bị đúng_giờ @word-not-needed(bị)
    recommending-and-insisting.3:
      say: S tôi=i | V đề_nghị=suggest:đề_nghị@suggestion-with(đề_nghị) | R [ chúng_ta=we:chúng_ta ] | Vb hoãn=postpone | O chiến_dịch=campaign quảng_cáo=advertising | T đến=until:đến mùa_xuân=spring .
    recommending-and-insisting.4:
      say: S [ các=PLURAL ] công_nhân=worker | V [ đã=PAST ] đòi=demand@ask-someone-with(đòi) | R công_ty=company | Vb [ phải=must ] tăng=raise | O lương=wage .
      not: công_ty phải tăng > công_ty tăng phải @word-before-word(phải,tăng) / công_ty phải để tăng @plain-verb-with(phải) / phải tăng công_ty @word-before-word(công_ty,tăng)
    recommending-and-insisting.5:
      say: S cô=you:cô | V [ có=QUESTION ] khuyên=recommend@ask-someone-with(khuyên) | R cháu=i:cháu | Vb [ nên=should ] tìm=look-for | O nhà_cung_cấp=supplier khác=other | X không=QUESTION | Xb [ ạ=POLITE ] ?
      also: cô khuyên cháu có nên tìm nhà cung cấp khác không ạ?
    story.1:
      say: V nghe_nói=hear+say | S2 khách_hàng=client mới=new , một=one chủ_ngân_hàng=banker giàu_có=wealthy , | V2 rất=very ghét=hate | V2b phải=must đợi=wait .
      clauses: 2=O
    story.2:
      say: S cô=i:cô | V yêu_cầu=require>insist | R cháu=you:cháu | Vb phải=must có_mặt=be:có_mặt | P ở_đây=here | T đúng=precisely chín=nine giờ=oclock | Tb ngày_mai=tomorrow .
    story.3:
      say: S Mia=mia | V đến=arrive | T muộn=late-adv hai_mươi=twenty phút=minute | L2 và=and | M2 hồi_hộp=nervously | V2 bước_vào=enter:bước_vào | P2 phòng_họp=conference-room vắng_tanh=empty:vắng_tanh .
      clauses: 2=main
    story.4:
      say: Xc@question-particle-first(có_phải) có_phải=QUESTION | M vì=because-of cháu=i:cháu mà=LINKER | S chúng_ta=we:chúng_ta | V mất=lose | O khách_hàng=client | X không=QUESTION | Xb ạ=POLITE ?
    story.5:
      say: S ông_ấy=he:ông_ấy | V dự_kiến=expect đến=come | T lúc=at:lúc mười=ten giờ=oclock , | L2 nhưng=but | S2 cô=i:cô | V2 nói=say | O2 chín=nine giờ=oclock | L3 vì=because | S3 cô=i:cô | V3 hiểu=understand>know | O3 cháu=you:cháu | M3 quá=too rõ=clearly>well .
      clauses: 2=main 3=under-2
  questions:
    - Mia đến muộn bao lâu? | Hai mươi phút. | Năm phút. | Một tiếng.
    - Vì sao khách hàng không có ở đó? | Vì chưa đến giờ họp. | Vì ông ấy đã về rồi. | Vì ông ấy lỡ tàu.

two-sides:
  title: Hai mặt
  patterns:
    contrasting-facts:
      name: Đối chiếu hai sự việc
      shape:
        - S V O , còn S V O
        - S V O , trong khi S lại V O
      notes: whereas-with(còn) whereas-with(trong_khi)
    despite-obstacles:
      name: Điều vẫn đúng dù có trở ngại
      shape:
        - bất chấp … , S vẫn V
        - cho dù S V , S vẫn V
      notes: despite-with(bất_chấp) even-if-with(cho_dù) still-with(vẫn)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V là=be | C người_lạc_quan=optimist , | L2 [ còn=whereas:còn@whereas-with(còn) ] | S2 vợ=wife anh_ấy=he>his | V2 [ lại=CONTRAST ] là=be | C2 người_bi_quan=pessimist .
      clauses: 2=main
      also: vợ Omar là người bi quan, còn anh ấy lại là người lạc quan.
      not: còn vợ anh_ấy > vợ còn anh_ấy @linker-between-clauses / vẫn vợ anh_ấy @word-for-this-sense(còn,vẫn) / còn anh_ấy vợ @owner-after-thing
    contrasting-facts.2:
      say: S tôi=i | V thích=like | O kiến_trúc=architecture đương_đại=contemporary , | L2 [ còn=whereas:còn@whereas-with(còn) ] | S2 anh_trai=older-brother [ tôi=i>my ] | V2 [ lại=CONTRAST ] thích=like>prefer | O2 lâu_đài=castle trung_cổ=medieval [ hơn=more ] .
      clauses: 2=main
      also: anh trai tôi thích lâu đài trung cổ hơn, còn tôi lại thích kiến trúc đương đại.
    contrasting-facts.3:
      say: S dân_số=population thành_thị=urban | V [ đang=PROGRESSIVE ] tăng=grow , | L2 trong_khi=whereas@whereas-with(trong_khi) | S2 dân_số=population nông_thôn=rural | V2 [ lại=CONTRAST ] giảm=shrink .
      clauses: 2=main
      also:
        - L2 S V , S2 V2
        - dân số nông thôn đang giảm, trong khi dân số thành thị lại tăng.
        - trong khi dân số nông thôn đang giảm, dân số thành thị lại tăng.
        - dân số thành thị tăng, trong khi dân số nông thôn lại đang giảm.
        - dân số thành thị đang tăng, trong khi nông thôn lại giảm.
        - trong khi dân số thành thị tăng, dân số nông thôn lại đang giảm.
      not: trong_khi > trong @word-for-this-sense(trong_khi,trong) / lẫn / rằng @whereas-with(trong_khi)
    contrasting-facts.4:
      say: S anh=you:anh | V có=have | O lương=salary cố_định=fixed , | L2 còn=whereas:còn@whereas-with(còn) | S2 thu_nhập=income [ của=of ] em=i:em>my [ thì=TOPIC ] | V2 thay_đổi=change-intransitive | T2 mỗi=every tháng=month .
      clauses: 2=main
      also:
        - S V O , L2 S2 T2 V2
        - S2 V2 T2 , L2 S V O
        - anh có lương cố định, còn em thì thu nhập thay đổi mỗi tháng.
        - anh thì có lương cố định, còn thu nhập của em thay đổi mỗi tháng.
        - lương anh cố định, còn thu nhập của em thì thay đổi mỗi tháng.
        - lương anh thì cố định, còn thu nhập của em thay đổi mỗi tháng.
        - anh có lương cố định, còn em thì thu nhập mỗi tháng thay đổi.
    contrasting-facts.5:
      say: S cú=owl | T thường=usually | V săn_mồi=hunt | Tb [ vào=at:vào ] ban_đêm=night:ban_đêm , | L2 [ còn=whereas:còn@whereas-with(còn) ] | S2 đại_bàng=eagle | V2 săn_mồi=hunt | T2 [ vào=in:vào ] ban_ngày=daytime .
      clauses: 2=main
      also:
        - S2 V2 T2 , L2 S T V Tb
        - (S T V Tb / (S Tb) T V) , L2 (S2 V2 T2 / (S2 T2) V2)
        - S T V Tb , L2 S2 T2 ~V2
      not: còn đại_bàng > vẫn đại_bàng @word-for-this-sense(còn,vẫn) / của đại_bàng / rằng đại_bàng @whereas-with(còn)
    despite-obstacles.1:
      say: M bất_chấp=despite@despite-with(bất_chấp) mưa=rain to=heavy-intense , | S cô_ấy=she | X [ vẫn=still ] | V hoàn_thành=finish | O [ cuộc_đua=contest:cuộc_đua ] marathon=marathon đầu_tiên=first .
      also:
        - S X V O M
        - S M X V O
        - mưa to nhưng cô ấy vẫn hoàn thành cuộc đua marathon đầu tiên.
        - bất chấp mưa to nhưng cô ấy vẫn hoàn thành cuộc đua marathon đầu tiên.
      not: bất_chấp mưa to > mưa to bất_chấp @word-before-noun(bất_chấp) / bất_chấp của mưa to @word-not-needed(của) / bất_chấp nhưng mưa to @word-not-needed(nhưng)
    despite-obstacles.2:
      say: S tôi=i | V [ vẫn=still ] [ sẽ=FUTURE ] tiếp_tục=continue | Vb viết=write | L2 cho_dù=even-if@even-if-with(cho_dù) | S2 không_ai=nobody | V2 xuất_bản=publish | O2 tiểu_thuyết=novel của=of tôi=i>my .
      also:
        - L2 S2 V2 O2 , S V Vb
        - tôi sẽ vẫn tiếp tục viết cho dù không ai xuất bản tiểu thuyết của tôi.
        - cho dù không ai xuất bản tiểu thuyết của tôi, tôi sẽ vẫn tiếp tục viết.
        - cho dù tiểu thuyết của tôi không ai xuất bản, tôi vẫn sẽ tiếp tục viết.
        - tôi vẫn sẽ tiếp tục viết cho dù tiểu thuyết của tôi không ai xuất bản.
        - tôi vẫn sẽ viết cho dù không ai xuất bản tiểu thuyết của tôi.
        - cho dù không ai xuất bản tiểu thuyết của tôi, tôi vẫn sẽ viết.
      not: cho_dù không_ai xuất_bản > không_ai cho_dù xuất_bản / không_ai xuất_bản cho_dù @linker-first / cho_dù không_ai không xuất_bản @single-negative(không_ai)
    despite-obstacles.3:
      say: L2 dù=although:dù>despite@despite-with(dù) | S2 lương_hưu=pension | C2 ít_ỏi=modest-small , | S ông_ấy=he:ông_ấy | X [ vẫn=still ] | T luôn=always | M hào_phóng=generously | V giúp_đỡ=help:giúp_đỡ | O hàng_xóm=neighbor .
      also:
        - (L2 S2) C2 , S X T (M V-O)
        - S X T (M V-O) L2 S2 C2
        - S L2 S2 C2 X T M V O
    despite-obstacles.4:
      say: S các_em=you-plural:các_em | V phải=must tuân_theo=obey | O [ các=PLURAL ] quy_định=rule | L2 cho_dù=even-if@even-if-with(cho_dù) | S2 [ chúng=they:chúng ] | X2 có_vẻ=seem | C2 vô_lý=absurd .
      also:
        - L2 S2 X2 C2 , S V O
        - L2 O X2 C2 , S V S2
        - S V L2 O X2 C2
    despite-obstacles.5:
      say: M bất_chấp=despite@despite-with(bất_chấp) một_số=several trở_ngại=setback , | S chúng_tôi=we | X [ vẫn=still ] | C lạc_quan=optimistic | Mb về=about kết_quả=outcome .
      also:
        - S X C Mb M
        - S , M , X C Mb
      not: chúng_tôi vẫn lạc_quan > vẫn chúng_tôi lạc_quan @word-before-word(chúng_tôi,vẫn) / chúng_tôi lạc_quan vẫn @adverb-before-verb / nên chúng_tôi vẫn lạc_quan @word-not-needed(nên)
    story.1:
      say: S Nina=nina | V muốn=want | Vb ngắm=watch:ngắm | O sao=star:sao , | L2 còn=whereas:còn | S2 Leo=leo | V2 lại=CONTRAST muốn=want | V2b ngồi=sit>stay | P2 bên_cạnh=next-to lò_sưởi=fireplace .
      clauses: 2=main
    story.2:
      say: L2 cho_dù=even-if | V2 phải=must đi=go | M2 một_mình=alone , | S em=i:em | X vẫn=still | V sẽ=FUTURE lên=up>go | P đồi=hill .
    story.3:
      say: M bất_chấp=despite gió=wind lạnh_buốt=icy , | S Leo=leo | X vẫn=still | V vác=carry:vác | O kính_thiên_văn=telescope | R cho=for cô=she:cô>her | L2 và=and | V2 càu_nhàu=grumble | M2 liên_tục=constantly .
      clauses: 2=main
    story.4:
      say: P trên=on>at đỉnh=top đồi=hill , | S anh=he:anh | V nhìn=look | M qua=through kính_thiên_văn=telescope | L2 và=and | V2 há_hốc_miệng=gasp | M2 vì=because-of kinh_ngạc=astonished>amazement .
      clauses: 2=main
    story.5:
      say: T hai=two tiếng=hour:tiếng sau=later , | S Nina=nina | M tha_thiết=desperately | V muốn=want | Vb về=return:về>go | P nhà=home , | L2 trong_khi=whereas | S2 Leo=leo | V2 lại=CONTRAST không_chịu=refuse:không_chịu | V2b đi=go>leave .
      clauses: 2=main
  questions:
    - Leo làm gì trên đường lên đồi? | Vác kính thiên văn. | Hát một bài. | Chụp ảnh.
    - Cuối cùng ai muốn về nhà? | Nina. | Leo. | Cả hai.
