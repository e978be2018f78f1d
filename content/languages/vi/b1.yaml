people-and-things:
  title: Người và vật
  patterns:
    one-who-does:
      name: Miêu tả người hay vật qua hành động
      shape:
        - S V người V O
        - người V O là C
      notes: relative-after-noun
      forms:
        - người phụ nữ → người phụ nữ sống ở tầng trên
    thing-acted-on:
      name: Miêu tả một vật qua tác động lên nó
      shape:
        - S mà S V C
        - S V O mà S V
      notes: relative-with(mà) relative-after-noun
      forms:
        - Tom làm bánh → bánh mà Tom làm
  sentences:
    one-who-does.1:
      say: S tôi=i | V quen=know-person | O [ một=one ] [ người=CLASSIFIER ] thợ_máy=mechanic | V2 [ chuyên=HABITUAL ] sửa=repair@relative-after-noun | O2 mô_tô=motorcycle cũ=old .
      clauses: 2=in-O
      not: người thợ_máy chuyên sửa mô_tô cũ > người thợ_máy ai chuyên sửa mô_tô cũ @word-not-needed(ai) / chuyên sửa mô_tô cũ người thợ_máy @relative-after-noun / người thợ_máy rằng chuyên sửa mô_tô cũ @word-not-needed(rằng)
    one-who-does.2:
      say: S người=CLASSIFIER phụ_nữ=woman | V2 sống=live@relative-after-noun | P2 [ ở=at ] tầng_trên=upstairs | V là=be | C kiến_trúc_sư=architect .
      clauses: 2=in-S
      also: S P2 V C ~V2
      not: người phụ_nữ sống ở tầng_trên > người phụ_nữ ai sống ở tầng_trên @word-not-needed(ai) / sống ở tầng_trên của người phụ_nữ @relative-after-noun / người phụ_nữ rằng sống ở tầng_trên @word-not-needed(rằng)
    one-who-does.3:
      say: S đây=this:đây | V có_phải=QUESTION là=be | C [ chuyến=CLASSIFIER ] phà=ferry | V2 đi=go@relative-after-noun | P2 ra=out>to đảo=island | X không=QUESTION ?
      clauses: 2=in-C
      also:
        - có phải đây là chuyến phà đi ra đảo không?
        - đây có phải chuyến phà đi ra đảo không?
        - đây là chuyến phà đi ra đảo có phải không?
        - đây có phải là chuyến phà đi đảo không?
        - đây có phải chuyến phà đi đảo không?
        - đây có phải là chuyến phà ra đảo không?
        - đây có phải chuyến phà ra đảo không?
        - có phải đây là chuyến phà ra đảo không?
    one-who-does.4:
      say: S bọn_chị=we:bọn_chị | V cần=need | O [ những=PLURAL ] tình_nguyện_viên=volunteer | V2 nói=speak@relative-after-noun | M2 thành_thạo=fluently | O2 hai=two ngôn_ngữ=language .
      clauses: 2=in-O
      also:
        - S V O V2 O2 M2
        - S V O M2 O2 ~V2
    one-who-does.5:
      say: S hàng_xóm=neighbor [ của=of ] tôi=i>my | V có=have | O [ một=one ] con=CLASSIFIER chó_con=puppy | V2 sủa=bark@relative-after-noun | T2 suốt=throughout>all đêm=night .
      clauses: 2=in-O
      also:
        - hàng xóm của tôi có một con chó con suốt đêm sủa.
        - hàng xóm của tôi có chó con sủa suốt đêm.
        - hàng xóm của tôi có một chó con sủa suốt đêm.
      not: chó_con sủa suốt đêm > sủa suốt đêm chó_con @relative-after-noun / chó_con ai sủa suốt đêm @word-not-needed(ai) / chó_con rằng sủa suốt đêm @word-not-needed(rằng)
    thing-acted-on.1:
      say: S [ cái=CLASSIFIER ] bánh=pie:bánh | L2 [ mà=RELATIVE@relative-with(mà) ] | S2 Tom=tom | V2 nướng=bake | C [ rất=very ] ngon=delicious .
      clauses: 2=in-S
      not: cái bánh mà Tom nướng > mà Tom nướng cái bánh @relative-after-noun / cái bánh rằng Tom nướng @word-for-this-sense(mà,rằng) / cái bánh mà nướng Tom @subject-before-verb
    thing-acted-on.2:
      say: S cháu=i:cháu | V không=not mở=open được=can:được@helper-after-verb | O tài_liệu=document | L2 [ mà=RELATIVE@relative-with(mà) ] | S2 cô=you:cô | V2 [ đã=PAST ] gửi=send .
      clauses: 2=in-O
      also:
        - O L2 S2 V2 , S V
        - cháu mở không được tài liệu mà cô đã gửi.
        - tài liệu mà cô đã gửi, cháu mở không được.
        - cháu không mở tài liệu mà cô đã gửi được.
        - cháu đã không mở được tài liệu mà cô gửi.
      not: tài_liệu mà cô đã gửi > mà cô đã gửi tài_liệu @relative-after-noun / tài_liệu rằng cô đã gửi @word-for-this-sense(mà,rằng) / tài_liệu cô mà đã gửi @relative-word-first
    thing-acted-on.3:
      say: S Sara=sara | V [ đang=PROGRESSIVE ] đeo=wear:đeo | O [ chiếc=CLASSIFIER ] vòng_cổ=necklace | L2 [ mà=RELATIVE@relative-with(mà) ] | S2 Omar=omar | V2 tặng=give:tặng | R2 [ cô_ấy=she ] .
      clauses: 2=in-O
    thing-acted-on.4:
      say: S [ người=CLASSIFIER ] kế_toán=accountant | L2 [ mà=RELATIVE@relative-with(mà) ] | S2 chúng_ta=we:chúng_ta+INCLUSIVE | V2 [ đã=PAST ] tuyển=hire | C rất=very đáng_tin_cậy=reliable .
      clauses: 2=in-S
      not: mà chúng_ta > ai chúng_ta @word-for-this-sense(mà,ai) / rằng chúng_ta @word-for-this-sense(mà,rằng) / chúng_ta mà @relative-word-first
    thing-acted-on.5:
      say: S [ những=PLURAL món=CLASSIFIER ] quà_lưu_niệm=souvenir | L2 [ mà=RELATIVE@relative-with(mà) ] | S2 anh=you:anh | V2 [ đã=PAST ] mua=buy | P đâu=where:đâu | X@particle-last(rồi) [ rồi=PARTICLE ] ?
      clauses: 2=in-S
      also:
        - những quà lưu niệm mà anh đã mua đâu rồi?
        - món quà lưu niệm mà anh đã mua đâu rồi?
    story.1:
      say: S Mia=mia | V không=not tìm_thấy=find | O đôi=CLASSIFIER găng_tay=glove | L2 mà=RELATIVE | S2 cô_ấy=she | V2 đan=knit | T2 mùa_đông=winter năm_ngoái=last-previous+year .
      clauses: 2=in-O
    story.2:
      say: S cô_ấy=she | V hỏi=ask | O ông_Silva=mr-silva , | Ob@aside-after-phrase người=CLASSIFIER hàng_xóm=neighbor | V2 luôn=always để_ý=notice:để_ý | O2 mọi_thứ=everything .
      clauses: 2=in-Ob
    story.3:
      say: S ông=i:ông | V biết=know>know-person | O một=one kẻ_trộm=thief | V2 chuyên=HABITUAL lấy=take>steal | O2 những=PLURAL thứ=thing mềm=soft và=and ấm=warm .
      clauses: 2=in-O
    story.4:
      say: P dưới=under>in tầng_hầm=basement nhà=house ông=he:ông>his , | S ba=three chú=CLASSIFIER mèo_con=kitten bé_xíu=tiny | V đang=PROGRESSIVE ngủ=sleep | Pb trên=on đôi=CLASSIFIER găng_tay=glove .
    story.5:
      say: S Mia=mia | V tha_thứ=forgive | O cho=for mèo=cat mẹ=mother | L2 và=and | V2 còn=also:còn mang=bring | R2 cho=to:cho nó=it>she | O2 một=one chiếc=CLASSIFIER khăn_quàng=scarf .
      clauses: 2=main
  questions:
    - Đôi găng tay ở đâu? | Dưới tầng hầm. | Trong vườn. | Dưới gầm giường.
    - Mia mang gì cho mèo mẹ? | Một chiếc khăn quàng. | Một ít sữa. | Một cái gối.

arrangements:
  title: Thu xếp
  patterns:
    real-condition:
      name: Nêu điều kiện và kết quả
      shape:
        - nếu S V thì S sẽ V
        - S V nếu S V
      notes: condition-with(nếu) correlative-opens-main(thì)
    exception-or-requirement:
      name: Nêu ngoại lệ hay yêu cầu duy nhất
      shape:
        - S V trừ khi S V
        - S V miễn là S V
      notes: unless-with(trừ_khi) as-long-as-with(miễn_là)
  sentences:
    real-condition.1:
      say: L2 nếu=if@condition-with(nếu) | T2 ngày_mai=tomorrow | S2 [ trời=PLACEHOLDER ] | V2 mưa=rain-verb | L@correlative-opens-main(thì) [ thì=then:thì ] | S chúng_mình=we:chúng_mình | V [ sẽ=FUTURE ] huỷ=cancel | O buổi_dã_ngoại=picnic .
      also:
        - (T2 L2 S2 V2 / L2 S2 V2 T2) L S V O
        - S V O (L2 T2 S2 V2 / T2 L2 S2 V2 / L2 S2 V2 T2)
        - T2 S V O L2 S2 V2
        - L2 S2 T2 V2 L S V O
        - L2 S2 V2 L (T2 S V O / S V O T2)
        - T2 S2 V2 L S V O ~L2
      not: thì chúng_mình sẽ huỷ > chúng_mình sẽ thì huỷ @correlative-opens-main(thì) / nhưng chúng_mình sẽ huỷ / rằng chúng_mình sẽ huỷ @fixed-pair(nếu,thì)
    real-condition.2:
      say: L2 nếu=if@condition-with(nếu) | V2 đăng_ký=register | T2 hôm_nay=today | L@correlative-opens-main(thì) [ thì=then:thì ] | S anh=you:anh | V [ sẽ=FUTURE ] được=get:được | O giảm_giá=discount .
      also:
        - L2 T2 V2 L S V O
        - (L2 S V2 T2 / (L2 T2) S V2) L V O
        - T2 L2 V2 L S V O
        - S V O L2 (V2 T2)
        - (S V2 T2 L / V2 T2 L S) V O ~L2
        - L2 S T2 V2 L V O
        - S L2 (V2 T2) L V O
    real-condition.3:
      say: L2 nếu=if@condition-with(nếu) | S2 cơn_đau=pain | C2 nặng=heavy>bad hơn=more | L@correlative-opens-main(thì) [ thì=then:thì ] | S [ ông=you:ông ] | V gọi_điện=call | R cho=to:cho cháu=i:cháu | T ngay=immediately | X nhé=SOFTENER .
      also:
        - L2 S2 C2 L (S V (T R) X / V (T R) (X S))
        - S V (R T) (L2 S2 C2 X / X , L2 S2 C2)
        - (L2 S2 C2 L S V (T R) / S V (R T) L2 S2 C2) ~X
    real-condition.4:
      say: L2 nếu=if@condition-with(nếu) | S2 Leo=leo | V2 nhận_được=get | O2 thị_thực=visa | L@correlative-opens-main(thì) [ thì=then:thì ] | S [ anh_ấy=he ] | V [ sẽ=FUTURE ] bay=fly | P sang=to:sang Ấn_Độ=india .
      also:
        - L2 V2 O2 L S2 V P
        - S2 V P L2 S V2 O2
        - L2 S V2 O2 L S2 V P
        - S2 L2 V2 O2 L V P
        - nếu Leo nhận được thị thực thì anh ấy sẽ sang Ấn Độ.
        - nếu nhận được thị thực thì Leo sẽ sang Ấn Độ.
      not: nếu Leo nhận_được thị_thực > Leo nhận_được thị_thực nếu / Leo nhận_được nếu thị_thực @linker-first / liệu Leo nhận_được thị_thực @word-for-this-sense(nếu,liệu)
    real-condition.5:
      say: L2 nếu=if@condition-with(nếu) | S2 [ đôi=CLASSIFIER ] xăng_đan=sandal | V2 không=not vừa=fit | L@correlative-opens-main(thì) [ thì=then:thì ] | S tôi=i | V [ có=QUESTION ] được=get:được | O hoàn_tiền=refund | X không=QUESTION ?
      also:
        - S V O (X L2-S2-V2)
        - nếu đôi xăng đan không vừa thì tôi có hoàn tiền được không?
        - S2 V2 L S V O X ~L2
      not: thì tôi có được > tôi có thì được @correlative-opens-main(thì) / nên tôi có được @fixed-pair(nếu,thì) / thì có được tôi @subject-before-verb
    exception-or-requirement.1:
      say: S em=i:em | V [ sẽ=FUTURE ] không=not gọi_điện=call | R cho=to:cho chị=you:chị | L2 trừ_khi=unless@unless-with(trừ_khi) | V2 [ có=exist>be ] | S2 việc=matter:việc gấp=urgent .
      also:
        - L2 V2 S2 , S V R
        - em sẽ không gọi điện chị trừ khi có việc gấp.
      not: trừ_khi có việc gấp > có việc gấp trừ_khi / có trừ_khi việc gấp @linker-first / trừ_khi của có việc gấp @word-not-needed(của)
    exception-or-requirement.2:
      say: S em=you:em | V có_thể=may-allowed:có_thể mượn=borrow | O xe_tải_nhỏ=van [ của=of ] anh=i:anh>my , | L2 miễn_là=as-long-as@as-long-as-with(miễn_là) | S2 [ em=you:em ] | V2 lái=drive:lái | M2 cẩn_thận=carefully .
      also:
        - L2 S2 V2 M2 , S V O
        - em có thể mượn anh xe tải nhỏ, miễn là em lái cẩn thận.
      not: miễn_là em lái cẩn_thận > em lái cẩn_thận miễn_là / em miễn_là lái cẩn_thận @linker-first / bao_lâu em lái cẩn_thận @word-for-this-sense(miễn_là,bao_lâu)
    exception-or-requirement.3:
      say: S chúng_ta=we:chúng_ta | V [ sẽ=FUTURE ] không=not có=have>get | O bàn=table | L2 trừ_khi=unless@unless-with(trừ_khi) | V2 đặt_chỗ=reservation | T2 [ trước=beforehand ] .
      also:
        - L2 V2 T2 , S V O
        - V O L2 S V2 T2
    exception-or-requirement.4:
      say: S nhà_trọ=hostel nào=any:nào@fixed-pair(nào,cũng) | X cũng=also | C được=fine-acceptable , | L2 miễn_là=as-long-as@as-long-as-with(miễn_là) | C2 sạch=clean .
      also:
        - L2 C2 , S X C
        - nhà trọ nào sạch cũng được.
    exception-or-requirement.5:
      say: S dàn_nhạc=orchestra | V [ sẽ=FUTURE ] chơi=play-music | P ngoài_trời=outdoors | L2 trừ_khi=unless@unless-with(trừ_khi) | V2 [ có=exist ] | S2 bão=storm .
      also: L2 V2 S2 , S V P
      not: trừ_khi có bão > có bão trừ_khi / có trừ_khi bão @linker-first / trừ_khi thì có bão @word-not-needed(thì)
    story.1:
      say: L2 nếu=if | T2 thứ_Bảy=saturday | S2 em=you:em | V2 trông_trẻ=babysit giúp=help | L@correlative-opens-main(thì) thì=then:thì | S anh=i:anh | V sẽ=FUTURE nấu=cook | O bữa_tối=dinner | R cho=for em=you:em .
    story.2:
      say: S Nina=nina | V do_dự=hesitate | L2 vì=because | X2 vẫn=still | V2 nhớ=remember | O2 món=CLASSIFIER súp=soup bắp_cải=cabbage kinh_khủng=horrible của=of anh_ấy=he>his .
    story.3:
      say: S anh=i:anh và=and Sara=sara | V sẽ=FUTURE bỏ_lỡ=miss-event | O buổi_diễn=concert:buổi_diễn nhạc_jazz=jazz , | L2 trừ_khi=unless | S2 em=you:em | V2 giúp=help .
    story.4:
      say: S em=i:em | V sẽ=FUTURE đến=come , | L2 miễn_là=as-long-as | S2 anh=you:anh | V2 hứa=promise | V2b không=not nấu_ăn=cook:nấu_ăn !
    story.5:
      say: T hôm=day:hôm>on thứ_Bảy=saturday , | S Omar=omar | V đặt=order | O pizza=pizza , | L2 và=and | S2 con_gái=daughter anh_ấy=he>his | V2 cảm_ơn=thank | O2 Nina=nina | M2 rối_rít=warmly:rối_rít .
      clauses: 2=main
  questions:
    - Omar và Sara muốn đi đâu? | Đi nghe nhạc. | Đi đám cưới. | Đi nhà hàng.
    - Omar phải hứa điều gì? | Không nấu ăn. | Không về muộn. | Không hát.

what-happened:
  title: Chuyện đã xảy ra
  patterns:
    background-and-event:
      name: Đang làm việc này thì việc kia xảy ra
      shape:
        - S đang V thì S V
        - S V trong khi đang V
      notes: background-and-event(đang,thì) progressive-with(đang)
    before-after-doing:
      name: Việc làm trước, việc làm sau
      shape:
        - S V trước khi V
        - sau khi V , S V
      notes: before-with(trước_khi) after-with(sau_khi) shared-subject
  sentences:
    background-and-event.1:
      say: S tôi=i | V đang=PROGRESSIVE ủi=iron-verb | O áo_sơ_mi=shirt | L2 thì=then:thì>when-link@background-and-event(đang,thì) | S2 điện_thoại=phone | V2 reo=ring-verb .
      clauses: 2=main
      also: V O L2 S2 S V2
      not: đang ủi áo_sơ_mi thì điện_thoại reo > ủi đang áo_sơ_mi thì điện_thoại reo @marker-before-verb(đang) / đang ủi áo_sơ_mi điện_thoại reo thì / đang thì ủi áo_sơ_mi điện_thoại reo @background-and-event(đang,thì)
    background-and-event.2:
      say: S Nina=nina | V bị_thương=hurt-injure:bị_thương | O [ ở=at ] cổ_tay=wrist | L2 trong_khi=while@when-with(trong_khi) | V2 [ đang=PROGRESSIVE ] chơi=play | O2 quần_vợt=tennis .
      also:
        - L2 V2 O2 , S V O
        - S L2 V2 O2 V O
        - trong khi Nina đang chơi quần vợt, cổ tay bị thương.
        - cổ tay Nina bị thương trong khi đang chơi quần vợt.
        - trong khi đang chơi quần vợt, cổ tay Nina bị thương.
    background-and-event.3:
      say: S bọn_chị=we:bọn_chị | V đang=PROGRESSIVE đi_qua=cross | O cầu=bridge | L2 thì=then:thì>when-link@background-and-event(đang,thì) | S2 động_cơ=engine | V2 [ bỗng=suddenly ] tắt=stop:tắt .
      clauses: 2=main
      also: bọn chị đang đi qua cầu thì bỗng động cơ tắt.
      not: đang đi_qua cầu thì > đi_qua đang cầu thì @marker-before-verb(đang) / đang đi_qua cầu rằng @background-and-event(đang,thì) / là đi_qua cầu thì @progressive-with(đang)
    background-and-event.4:
      say: L2 trong_khi=while@when-with(trong_khi) | S2 mọi_người=everyone | V2 [ đang=PROGRESSIVE ] ngủ=sleep , | S [ một=one ] tên_trộm=burglar | V [ đã=PAST ] lẻn_vào=enter:lẻn_vào | P nhà=house .
      also: S V P L2 S2 V2
      not: trong_khi mọi_người đang ngủ > mọi_người đang trong_khi ngủ @linker-first / trong_khi rằng mọi_người đang ngủ @word-not-needed(rằng) / trong_khi mọi_người ngủ đang @marker-before-verb(đang)
    background-and-event.5:
      say: S anh=you:anh | V đang=PROGRESSIVE@progressive-with(đang) làm=do | O gì=what | L2 khi=when-link | V2 nghe_thấy=hear | O2 tiếng_nổ=explosion:tiếng_nổ ?
      also: L2 V2 O2 , S V O
    before-after-doing.1:
      say: S [ em=you:em ] | V rửa=wash | O tay=hand | L2 trước_khi=before:trước_khi@before-with(trước_khi) | V2 chạm=touch | O2 [ vào=into ] vết_thương=wound | X nhé=SOFTENER .
      also:
        - L2 V2 O2 , (S V O X / V O (X S))
        - V O L2 (S V2 O2 X / V2 O2 (X S))
        - (S V O L2 V2 O2 / L2 V2 O2 , S V O / V O L2 S V2 O2 / L2 S V2 O2 , V O) ~X
        - L2 S V2 O2 , V O X
        - trước khi chạm vào vết thương, em rửa tay trước nhé.
        - trước khi chạm vào vết thương, em rửa tay trước.
      not: trước_khi chạm vào vết_thương > chạm vào vết_thương trước_khi @linker-first / trước chạm vào vết_thương @word-for-this-sense(trước_khi,trước) / cách_đây chạm vào vết_thương @word-for-this-sense(trước_khi,cách_đây)
    before-after-doing.2:
      say: L2 sau_khi=after:sau_khi@after-with(sau_khi) | V2 dỡ=unpack | O2 va_li=suitcase , | S Mia=mia | V ngủ=sleep>take | O [ một=one ] giấc=nap:giấc ngắn=short .
      also:
        - S V O L2 V2 O2
        - S , L2 V2 O2 , V O
        - sau khi dỡ va li, Mia ngủ một giấc.
      not: sau_khi dỡ va_li > dỡ va_li sau_khi @linker-first / sau dỡ va_li @word-for-this-sense(sau_khi,sau) / đằng_sau dỡ va_li @word-for-this-sense(sau_khi,đằng_sau)
    before-after-doing.3:
      say: S tôi=i | T luôn=always | V xem=watch>check | O dự_báo_thời_tiết=forecast:dự_báo_thời_tiết | L2 trước_khi=before:trước_khi@before-with(trước_khi) | V2 [ đi=go ] câu_cá=fish-verb .
      also:
        - L2 V2 , S T V O
        - S , L2 V2 , T V O
        - trước khi đi câu cá, tôi luôn xem trước dự báo thời tiết.
        - trước khi đi câu cá, tôi luôn xem dự báo thời tiết trước.
        - tôi luôn xem trước dự báo thời tiết trước khi đi câu cá.
      not: trước_khi đi câu_cá > đi câu_cá trước_khi @linker-first / trước đi câu_cá @word-for-this-sense(trước_khi,trước) / phía_trước đi câu_cá @word-for-this-sense(trước_khi,phía_trước)
    before-after-doing.4:
      say: L2 sau_khi=after:sau_khi@after-with(sau_khi) | S2 bơ=butter | V2 tan_chảy=melt , | S [ anh=you:anh ] | V thêm=add | O [ các=PLURAL ] nguyên_liệu=ingredient khác=other | Vb [ vào=into+DIRECTIONAL ] .
      also:
        - S V (O Vb) L2 S2 V2
        - (L2 S2) V2 , S V (O Vb)
        - S2 V2 , S V (O Vb) ~L2
    before-after-doing.5:
      say: S họ=they | V [ đã=PAST ] thảo_luận=discuss | O [ về=about ] [ bản=CLASSIFIER ] thoả_thuận=agreement | L2 trước_khi=before:trước_khi@before-with(trước_khi) | V2 ký=sign .
      also:
        - L2 V2 , S V O
        - họ đã thảo luận trước khi ký bản thoả thuận.
        - trước khi ký bản thoả thuận, họ đã thảo luận.
      notes: left-unsaid
    story.1:
      say: S Leo=leo | V đang=PROGRESSIVE đợi=wait | P ở=at sân_bay=airport | M với=with Mia=mia | L2 thì=then:thì>when-link | V2 phát_hiện=notice:phát_hiện | O2 một=one vấn_đề=problem .
      clauses: 2=main
    story.2:
      say: L2 trước_khi=before:trước_khi | V2 rời=leave | P2 nhà=home , | S anh=i:anh | V đã=PAST cất=keep-store>put | O hộ_chiếu=passport | P ở=at một=one chỗ=place an_toàn=safe , | L3 nhưng=but | V3 ở=be:ở | P3 đâu=where:đâu | X3 nhỉ=PARTICLE ?
      clauses: 3=main
    story.3:
      say: L2 sau_khi=after:sau_khi | V2 lục=search-through | O2 hết=all:hết hành_lý=luggage của=of anh_ấy=he>his , | S Mia=mia | V thở_dài=sigh | Vb@verbs-in-time-order ngồi_xuống=sit-down .
    story.4:
      say: S Leo=leo | V đang=PROGRESSIVE gọi=call:gọi | O taxi=taxi | L2 thì=then:thì>when-link | S2 cô_ấy=she | M2 bỗng=suddenly | V2 cười_khúc_khích=giggle .
      clauses: 2=main
    story.5:
      say: S anh=you:anh | V đang=PROGRESSIVE cầm=hold | O gì=what | P ở=at>in tay=hand kia=other:kia | X thế=PARTICLE ?
  questions:
    - Cuốn hộ chiếu ở đâu? | Trên tay Leo. | Trong hành lý của Leo. | Ở nhà Leo.
    - Leo đang làm gì thì Mia cười khúc khích? | Gọi taxi. | Mua vé. | Mở va li.

goals:
  title: Mục tiêu
  patterns:
    own-purpose:
      name: Nêu mục đích của mình
      shape: S V O để V O
      notes: purpose-with(để) shared-subject
    purpose-for-others:
      name: Làm một việc vì người khác
      shape:
        - S V O để S V
        - S V O để S không V
      notes: purpose-for-other-with(để) linker-first
  sentences:
    own-purpose.1:
      say: S Tom=tom | V [ đang=PROGRESSIVE ] tiết_kiệm=save-money:tiết_kiệm | O [ tiền=money ] | L2 để=so-that@purpose-with(để) | V2 mở=open | O2 nhà_hàng=restaurant .
      also:
        - L2 V2 O2 , S V O
        - S V O V2 O2 ~L2
      not: để mở nhà_hàng > mở nhà_hàng để / mở để nhà_hàng @linker-first / đến mở nhà_hàng @word-for-this-sense(để,đến)
    own-purpose.2:
      say: S tôi=i | V tập=practice-verb:tập>do | O yoga=yoga | L2 để=so-that@purpose-with(để) | V2 giảm=reduce | O2 căng_thẳng=stress .
      also:
        - L2 V2 O2 , S V O
        - S V O V2 O2 ~L2
      not: để giảm căng_thẳng > giảm căng_thẳng để @linker-first / đến giảm căng_thẳng @word-for-this-sense(để,đến) / rằng giảm căng_thẳng @purpose-with(để)
    own-purpose.3:
      say: S Nina=nina | V [ đang=PROGRESSIVE ] học=study | M chăm_chỉ=hard-adv | L2 để=so-that@purpose-with(để) | V2 nhận_được=get | O2 học_bổng=scholarship .
      also:
        - L2 V2 O2 , S V M
        - Nina đang chăm chỉ học để nhận được học bổng.
        - để nhận được học bổng, Nina đang chăm chỉ học.
    own-purpose.4:
      say: S bọn_em=we:bọn_em | V [ đã=PAST ] leo=climb | P lên=up đồi=hill | L2 để=so-that@purpose-with(để) | V2 ngắm=watch:ngắm | O2 bình_minh=sunrise .
      also:
        - S V P V2 O2 ~L2
        - L2 V2 O2 , S V P
        - bọn em đã lên đồi để ngắm bình minh.
        - bọn em đã lên đồi ngắm bình minh.
        - bọn em đã leo đồi để ngắm bình minh.
        - bọn em đã leo đồi ngắm bình minh.
        - để ngắm bình minh, bọn em đã leo đồi.
    own-purpose.5:
      say: S [ ông=you:ông ] | V nhấn=press | O nút=button [ màu=color:màu ] xanh_lá=green | L2 để=so-that@purpose-with(để) | V2 xác_nhận=confirm | O2 thanh_toán=payment | X [ ạ=POLITE ] .
      also:
        - L2 V2 O2 , S V O X
        - S V O V2 O2 X ~L2
      not: để xác_nhận thanh_toán > xác_nhận thanh_toán để @linker-first / đến xác_nhận thanh_toán @word-for-this-sense(để,đến) / để là xác_nhận thanh_toán @word-not-needed(là)
    purpose-for-others.1:
      say: S [ anh=you:anh ] | V nói=speak | M chậm=slowly [ thôi=SOFTENER ] | L2 để=so-that@purpose-for-other-with(để) | S2 tôi=i | V2 dịch=translate | V2b@helper-after-verb [ được=can:được ] | O2 hết=everything:hết .
      also:
        - S V M L2 S2 V2 O2 V2b
        - L2 S2 V2 (V2b O2) , S V M
    purpose-for-others.2:
      say: S Omar=omar | V [ đã=PAST ] kéo=pull>close | O rèm=curtain | L2 để=so-that@purpose-for-other-with(để) | S2 Sara=sara | V2 ngủ=sleep [ được=can:được ] .
      also:
        - L2 S2 V2 , S V O
        - Omar đã kéo rèm để Sara được ngủ.
        - để Sara được ngủ, Omar đã kéo rèm.
      not: để Sara ngủ được > Sara ngủ được để / Sara để ngủ được @linker-first / rằng Sara ngủ được @word-for-this-sense(để,rằng)
    purpose-for-others.3:
      say: S cháu=i:cháu | V [ sẽ=FUTURE ] giữ=hold:giữ | O thang=ladder | L2 để=so-that@purpose-for-other-with(để) | S2 ông=you:ông | V2 không=not [ bị=suffer:bị ] ngã=fall .
      also:
        - L2 S2 V2 , S V O
        - cháu sẽ giữ thang, không để ông bị ngã.
      not: để ông không bị ngã > ông không bị ngã để @linker-first / để ông bị ngã không @negation-before-verb / rằng ông không bị ngã @word-for-this-sense(để,rằng)
    purpose-for-others.4:
      say: S bọn_chị=we:bọn_chị | V [ đang=PROGRESSIVE ] nói_thầm=whisper | L2 để=so-that@purpose-for-other-with(để) | S2 bọn_trẻ=child:bọn_trẻ+PLURAL | V2 không=not nghe_thấy=hear .
      also:
        - L2 S2 V2 , S V
        - bọn chị đang nói thầm, không để bọn trẻ nghe thấy.
    purpose-for-others.5:
      say: S cô_ấy=she | V [ đã=PAST ] vẽ=draw | O [ một=one ] sơ_đồ=diagram | L2 để=so-that@purpose-for-other-with(để) | S2 mọi_người=everyone | V2 [ có_thể=can ] hiểu=understand .
      also: L2 S2 V2 , S V O
      not: để mọi_người có_thể hiểu > mọi_người để có_thể hiểu / mọi_người có_thể hiểu để @linker-first / để mọi_người hiểu có_thể @word-before-word(có_thể,hiểu)
    story.1:
      say: S Tom=tom | V bán=sell | O chiếc=CLASSIFIER xe_tải_nhỏ=van | L2 để=so-that | V2 mua=buy | O2 thiết_bị=equipment | R2 cho=for nhà_hàng=restaurant mới=new .
    story.2:
      say: T buổi_tối=evening đầu_tiên=first , | S cả=whole:cả khu_phố=neighborhood | V mất=lose>none | O điện=electricity .
    story.3:
      say: S ông_Silva=mr-silva | V mang=bring | O nến=candle | Vb sang=DIRECTIONAL | L2 để=so-that | S2 Tom=tom | V2 có_thể=can nấu_ăn=cook:nấu_ăn .
    story.4:
      say: S ô=CLASSIFIER cửa_sổ=window sáng=bright duy_nhất=only-adj trên=on phố=street | T nhanh_chóng=quickly:nhanh_chóng>soon | V thu_hút=attract | O một=one đám_đông=crowd tò_mò=curious .
    story.5:
      say: T tối=evening:tối hôm=day:hôm sau=next , | S Tom=tom | M tự_tay=self:tự_tay | V tắt=turn-off | O đèn=light-lamp .
  questions:
    - Tom bán cái gì? | Chiếc xe tải nhỏ. | Cái bếp lò. | Căn hộ.
    - Điều gì thu hút mọi người đến nhà hàng? | Ánh sáng ở cửa sổ. | Mùi thức ăn. | Giá rẻ.

passing-it-on:
  title: Thuật lại
  patterns:
    reporting-statements:
      name: Thuật lại lời người khác
      shape:
        - S nói rằng S V
        - S nói với R là S V
      notes: that-clause-with(rằng) reported-tense-stays verb-takes-preposition(nói,với)
    question-inside:
      name: Lồng câu hỏi vào trong câu
      shape:
        - S biết S V ở đâu
        - S hỏi S có V không
      notes: content-after-verb question-word-in-place indirect-question-with(liệu)
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V nói=say | L2 [ rằng=that-clause@that-clause-with(rằng) ] | S2 cô_ấy=she | C2 [ đã=PAST ] kiệt_sức=exhausted .
      clauses: 2=O
      also:
        - Sara đã nói rằng cô ấy kiệt sức.
        - Sara nói rằng đã kiệt sức.
      not: nói rằng > rằng nói @word-before-word(nói,rằng) / nói đó @word-for-this-sense(rằng,đó) / nói mà @word-for-this-sense(rằng,mà)
    reporting-statements.2:
      say: S chủ_nhà=landlord | V nói=tell | R với=with@verb-takes-preposition(nói,với) tôi=i | L2 [ rằng=that-clause@that-clause-with(rằng) ] | S2 tiền_thuê=rent-noun | V2 [ đã=already:đã ] bao_gồm=include | O2 tiền_điện=money+electricity .
      clauses: 2=O
      also:
        - chủ nhà đã nói với tôi rằng tiền thuê bao gồm tiền điện.
        - chủ nhà nói tôi rằng tiền thuê đã bao gồm tiền điện.
      not: với tôi rằng > rằng với tôi @word-before-word(với_tôi,rằng) / tôi với rằng @word-before-word(với,tôi) / với tôi mà @word-for-this-sense(rằng,mà)
    reporting-statements.3:
      say: S Nina=nina | V nói=say | L2 [ là=that-clause:là@that-clause-with(là) ] | S2 cô_ấy=she | C2 [ bị=suffer:bị ] dị_ứng=allergic | M2 [ với=with ] lạc=peanut .
      clauses: 2=O
      also: Nina nói là bị dị ứng với lạc.
    reporting-statements.4:
      say: S anh=you:anh | V [ đã=PAST ] bảo=tell:bảo | R [ em=i:em ] | L2 [ là=that-clause:là@that-clause-with(là) ] | S2 nước_xốt=sauce | C2 không=not cay=spicy | X [ mà=EMPHASIS ] !
      clauses: 2=O
    reporting-statements.5:
      say: S hãng_hàng_không=airline | V thông_báo=announce | L2 [ rằng=that-clause@that-clause-with(rằng) ] | S2 chuyến_bay=flight | V2 [ sẽ=FUTURE@reported-tense-stays ] [ bị=suffer:bị>be ] | C2 trễ=late:trễ .
      clauses: 2=O
      also: hãng hàng không thông báo là chuyến bay sẽ bị trễ.
      not: rằng chuyến_bay sẽ bị trễ > chuyến_bay sẽ bị trễ rằng @linker-first / rằng chuyến_bay bị trễ sẽ @marker-before-verb(sẽ) / rằng chuyến_bay sẽ là trễ @adjective-is-verb
    question-inside.1:
      say: S chị=you:chị | V có=QUESTION biết=know | S2 hiệu_thuốc=pharmacy gần=near-adj nhất=most | V2 ở=be:ở | P2 đâu=where:đâu@question-word-in-place | X không=QUESTION ?
      clauses: 2=O
      also:
        - S2 V2 P2 , S V X
        - chị biết ở đâu có hiệu thuốc gần nhất không?
        - chị biết hiệu thuốc gần nhất ở đâu không?
        - hiệu thuốc gần nhất ở đâu, chị biết không?
      not: hiệu_thuốc gần nhất ở đâu > đâu hiệu_thuốc gần nhất ở / hiệu_thuốc gần nhất đâu ở @question-word-in-place / hiệu_thuốc nhất gần ở đâu @word-before-word(gần,nhất)
    question-inside.2:
      say: S Mia=mia | V hỏi=ask | L2 [ liệu=whether@indirect-question-with(liệu) ] | S2 giao_hàng=delivery | C2 có=QUESTION miễn_phí=free-of-charge | X2 không=QUESTION>whether .
      clauses: 2=O
      also:
        - Mia hỏi liệu có giao hàng miễn phí không.
        - Mia hỏi liệu có miễn phí giao hàng không.
        - S V S2 L2 C2 X2
      not: liệu > nếu @word-for-this-sense(liệu,nếu) / hoặc / dù @indirect-question-with(liệu)
    question-inside.3:
      say: S tôi=i | V không=not nhớ=remember | S2 bảo_hiểm=insurance | V2 có_giá=cost | M2 bao_nhiêu=how-much@question-word-in-place .
      clauses: 2=O
      also: S2 V2 M2 , S V
      not: bảo_hiểm có_giá bao_nhiêu > bao_nhiêu bảo_hiểm có_giá / bảo_hiểm bao_nhiêu có_giá @question-word-in-place / bảo_hiểm có_giá bao_nhiêu không @word-not-needed(không)
    question-inside.4:
      say: S giáo_sư=professor | V [ đã=PAST ] giải_thích=explain | M2 tại_sao=why@indirect-question-with(tại_sao) | S2 thí_nghiệm=experiment | V2 thất_bại=fail .
      clauses: 2=O
      also:
        - giáo sư giải thích tại sao thí nghiệm đã thất bại.
        - S V S2 M2 V2
        - M2 S2 V2 , S V
    question-inside.5:
      say: S anh=you:anh | V kiểm_tra=check giúp=help>can | L2 xem=whether:xem@indirect-question-with(xem) | S2 bưu_kiện=package của=of tôi=i>my | V2 [ đã=PAST ] đến=arrive | X2 chưa=yet+QUESTION | X [ nhé=SOFTENER ] ?
      clauses: 2=O
      also:
        - anh xem giúp bưu kiện của tôi đã đến chưa nhé?
        - anh kiểm tra giúp tôi xem bưu kiện đã đến chưa nhé?
        - anh giúp tôi kiểm tra xem bưu kiện đã đến chưa nhé?
        - anh giúp kiểm tra xem bưu kiện của tôi đã đến chưa nhé?
        - S V S2 V2 X2 X ~L2
        - anh kiểm tra xem bưu kiện của tôi đã đến chưa nhé?
        - anh kiểm tra bưu kiện của tôi đã đến chưa nhé?
        - anh kiểm tra giúp tôi bưu kiện đã đến chưa nhé?
        - anh xem giúp tôi bưu kiện đã đến chưa nhé?
        - anh kiểm tra giúp bưu kiện của tôi xem đã đến chưa nhé?
        - anh kiểm tra xem bưu kiện đã đến chưa giúp tôi nhé?
    story.1:
      say: S Leo=leo | V nói=tell | R với=with Tom=tom | L2 rằng=that-clause | T2 tối_nay=tonight | S2 một=one nhà_phê_bình=critic ẩm_thực=food:ẩm_thực nổi_tiếng=famous | V2 sẽ=FUTURE đến=come .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V không=not biết=know | S2 nhà_phê_bình=critic | V2 là=be | C2 ai=who , | L3 nên=so | S3 khách=guest nào=any:nào>every | X3 cũng=also | V3 được=get:được | O3 một=one món_tráng_miệng=dessert miễn_phí=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T nửa_đêm=midnight , | S Leo=leo | V gọi_điện=call | Vb@verbs-in-time-order hỏi=ask | L2 xem=whether:xem | S2 buổi_tối=evening | C2 có=QUESTION suôn_sẻ=well:suôn_sẻ | X2 không=QUESTION .
      clauses: 2=O
    story.4:
      say: S mọi_người=everyone | C đều=all:đều rất=very thích_thú=delighted , | L2 nhưng=but | S2 vị=CLASSIFIER khách=guest nào=which | V2 là=be | C2 nhà_phê_bình=critic | X2 thế=PARTICLE ?
      clauses: 2=main
    story.5:
      say: X xin_lỗi=sorry em=you:em , | S anh=i:anh | V nhầm=confuse-mix-up | O ngày=date , | T2 ngày_mai=tomorrow | S2 nhà_phê_bình=critic | X2 mới=only:mới@only-after-with(mới) | V2 đến=come .
      clauses: 2=main
  questions:
    - Tom tặng mỗi vị khách cái gì? | Một món tráng miệng. | Một tách cà phê. | Một phiếu giảm giá.
    - Vì sao Leo xin lỗi? | Vì anh ấy nhầm ngày. | Vì anh ấy quên trả tiền. | Vì anh ấy làm Tom thức giấc.

at-work:
  title: Ở nơi làm việc
  patterns:
    asking-someone-to:
      name: Nhờ hay bảo ai làm gì
      shape:
        - S nhờ R V O
        - S bảo R đừng V O
      notes: ask-someone-with(nhờ) plain-verb-with(bảo)
    how-long-since:
      name: Đã bao lâu và từ khi nào
      shape:
        - S đã V được T rồi
        - S đã V từ T
      notes: duration-with(được) since-with(từ) duration-after-verb
  sentences:
    asking-someone-to.1:
      say: S cô_Novak=ms-novak | V [ đã=PAST ] nhờ=ask-request@ask-someone-with(nhờ) | R Mia=mia | Vb chuẩn_bị=prepare | O [ một=one ] bài_thuyết_trình=presentation .
      not: nhờ Mia > hỏi Mia @word-for-this-sense(nhờ,hỏi) / Mia nhờ @receiver-after-verb / nhờ với Mia @verb-takes-direct-object(nhờ)
    asking-someone-to.2:
      say: S sếp=boss tôi=i>my | V bảo=tell-instruct@ask-someone-with(bảo) | R tôi=i | Vb cập_nhật=update | O trang_web=website .
      also:
        - sếp của tôi bảo tôi cập nhật trang web.
        - sếp bảo tôi cập nhật trang web.
        - sếp tôi bảo cập nhật trang web.
      not: bảo tôi cập_nhật > kể tôi cập_nhật @word-for-this-sense(bảo,kể) / bảo cập_nhật tôi @word-before-word(tôi,cập_nhật) / bảo của tôi cập_nhật @verb-takes-direct-object(bảo)
    asking-someone-to.3:
      say: S cô=you:cô | V [ có=QUESTION ] muốn=want@want-with(muốn) | S2 cháu=i:cháu | V2 dự=attend | O2 cuộc_họp=meeting | X không=QUESTION | Xb [ ạ=POLITE ] ?
      clauses: 2=O
    asking-someone-to.4:
      say: S Omar=omar | V [ đã=PAST ] bảo=tell-instruct | R học_sinh=student:học_sinh | Vb đừng=not:đừng@negative-command-with(đừng) ngắt_lời=interrupt | O [ mình=self>he ] .
      also: Omar đã bảo học sinh mình đừng ngắt lời.
      not: đừng ngắt_lời mình > ngắt_lời đừng mình / ngắt_lời mình đừng @negation-before-verb / đừng mình ngắt_lời @object-after-verb
    asking-someone-to.5:
      say: S [ anh=you:anh ] | X vui_lòng=please:vui_lòng | V yêu_cầu=ask-request:yêu_cầu@ask-someone-with(yêu_cầu) | R họ=they | Vb giao=deliver | O hàng=goods | T [ vào=on:vào ] thứ_Hai=monday .
      also:
        - S X V R T Vb O
        - X S V R (Vb-O T)
    how-long-since.1:
      say: S Sara=sara | V [ đã=PAST ] làm_việc=work | P ở=at phòng_khám=clinic này=this | T [ được=for-duration:được@duration-with(được) ] sáu=six năm=year | X [ rồi=already ] .
      also:
        - S V T P X
        - Sara đã làm việc cho phòng khám này được sáu năm rồi.
        - Sara làm việc ở phòng khám này đã được sáu năm rồi.
        - Sara đã làm việc được sáu năm rồi ở phòng khám này.
        - Sara làm việc cho phòng khám này đã được sáu năm rồi.
      not: được sáu năm > cho sáu năm @word-for-this-sense(được,cho) / lúc sáu năm @duration-with(được) / sáu năm được @word-before-word(được,sáu_năm)
    how-long-since.2:
      say: S cháu=you:cháu | V [ đã=PAST ] làm=do>be | C nhà_báo=journalist | T [ được=for-duration:được@duration-with(được) ] bao_lâu=how-long | X [ rồi=already ] ?
      also: cháu làm nhà báo đã được bao lâu rồi?
      not: được bao_lâu > cho bao_lâu @word-for-this-sense(được,cho) / được bao_giờ @word-for-this-sense(bao_lâu,bao_giờ) / bao_lâu được @word-before-word(được,bao_lâu)
    how-long-since.3:
      say: S chúng_tôi=we | V [ đã=PAST ] đợi=wait | O quyết_định=decision của=of anh=you:anh>your | T từ=since@since-with(từ) thứ_Ba=tuesday .
      also:
        - T , S V O
        - chúng tôi đã đợi anh quyết định từ thứ Ba.
        - S T V O
        - O , S V T
      not: từ thứ_Ba > thứ_Ba từ @word-before-noun(từ) / được thứ_Ba @word-for-this-sense(từ,được) / cách_đây thứ_Ba @word-for-this-sense(từ,cách_đây)
    how-long-since.4:
      say: S anh_ấy=he | V [ đã=PAST ] thất_nghiệp=unemployed | L2 từ=since@since-with(từ) khi=when-link | S2 nhà_máy=factory | V2 đóng_cửa=close:đóng_cửa .
      also:
        - L2 S2 V2 , S V
        - S L2 S2 V2 V
    how-long-since.5:
      say: S tôi=i | V [ đã=PAST ] phân_tích=analyze | O [ những=PLURAL ] kết_quả=result này=this | T [ được=for-duration:được@duration-with(được) ] ba=three tiếng=hour:tiếng | X [ rồi=already ] .
      also:
        - tôi phân tích những kết quả này đã được ba tiếng rồi.
        - O S V T X
    story.1:
      say: S cô_Novak=ms-novak | V nhờ=ask-request | R Mia=mia | Vb thiết_kế=design-verb | O logo=logo | Rb cho=for một=one tiệm_bánh=bakery .
    story.2:
      say: S cháu=i:cháu | V vẽ=draw | T từ=since thứ_Hai=monday đến=to giờ=now:giờ | L2 mà=but:mà>and | S2 ý_tưởng=idea nào=any:nào>every | X2 cũng=also | C2 vô_dụng=useless !
      clauses: 2=main
    story.3:
      say: S cô_Novak=ms-novak | V loại=reject:loại | O mười=ten bức_vẽ=drawing | L2 nhưng=but | V2 lại=CONTRAST nhìn_chằm_chằm=stare | O2 vào=into>at một=one vòng_tròn=circle nâu=brown đơn_giản=plain .
      clauses: 2=main
    story.4:
      say: S cô=i:cô | V muốn=want | S2 cháu=you:cháu | V2 gửi=send | O2 chiếc=CLASSIFIER bánh_quy=cookie tuyệt_đẹp=magnificent này=this | R2 cho=to:cho người=CLASSIFIER thợ_làm_bánh=baker .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V gật_đầu=nod | L2 và=and | M2@manner-before-verb thầm=secretly | V2 cảm_ơn=thank | O2 tách=cup cà_phê=coffee | V3 đã=PAST để_lại=leave-behind | O3 cái=CLASSIFIER vết=mark đó=that .
      clauses: 2=main 3=in-O2
  questions:
    - Ai cần logo? | Một người thợ làm bánh. | Một bác sĩ. | Một người thợ cắt tóc.
    - Vòng tròn nâu từ đâu mà có? | Từ một tách cà phê. | Từ một cây bút hỏng. | Từ một chiếc bánh quy sô cô la.

then-and-now:
  title: Xưa và nay
  patterns:
    past-habits:
      name: Kể về thói quen ngày trước
      shape:
        - trước đây S thường V O
        - S từng V O
      notes: past-habit-with(trước_đây) past-habit-with(từng) time-from-context
    start-stop-become:
      name: Bắt đầu, dừng lại và trở thành
      shape:
        - S bắt đầu V
        - S thôi V
        - S trở thành C
        - S trở nên C
      notes: start-stop-with(bắt_đầu) become-with(trở_thành) become-with(trở_nên)
      forms:
        - bác sĩ → trở thành bác sĩ
        - khô → trở nên khô
  sentences:
    past-habits.1:
      say: T trước_đây=formerly:trước_đây@past-habit-with(trước_đây) | S tôi=i | V [ thường=HABITUAL ] thổi=blow>play-music | O sáo=flute | Tb mỗi=every ngày=day .
      also:
        - S T V O Tb
        - T (Tb S) V O
        - S T Tb V O
      not: trước_đây tôi > trước_khi tôi @word-for-this-sense(trước_đây,trước_khi) / cách_đây tôi @word-for-this-sense(trước_đây,cách_đây) / trước_đây tôi dùng @word-not-needed(dùng)
    past-habits.2:
      say: T trước_đây=formerly:trước_đây | S ông_Silva=mr-silva | V từng=once-formerly@past-habit-with(từng) thiết_kế=design-verb | O động_cơ=engine [ cho=for ] tàu_thuỷ=ship .
      also:
        - S (T V-O)
        - S V O ~T
        - trước đây ông Silva thiết kế động cơ cho tàu thuỷ.
        - ông Silva trước đây thiết kế động cơ cho tàu thuỷ.
        - trước đây ông Silva từng thiết kế động cơ của tàu thuỷ.
        - ông Silva từng thiết kế động cơ của tàu thuỷ.
        - ông Silva trước đây từng thiết kế động cơ của tàu thuỷ.
      not: từng thiết_kế > từng của thiết_kế @word-not-needed(của) / sẽ thiết_kế @word-for-this-sense(từng,sẽ) / từng để thiết_kế @plain-verb-with(từng)
    past-habits.3:
      say: T ngày_xưa=formerly:ngày_xưa@past-habit-with(ngày_xưa) | S chúng_mình=we:chúng_mình | V [ thường=HABITUAL ] bơi=swim | P [ ở=at ] gần=near thác_nước=waterfall .
      also:
        - S T V P
        - S V P T
      not: chúng_mình thường bơi > chúng_mình thường để bơi @plain-verb-with(thường) / chúng_mình dùng bơi @past-habit-with(thường) / thường bơi chúng_mình @subject-before-verb
    past-habits.4:
      say: T trước_đây=formerly:trước_đây@past-habit-with(trước_đây) | S cô=you:cô | V có=QUESTION [ hay=HABITUAL ] sưu_tầm=collect | O bưu_thiếp=postcard | X không=QUESTION | Xb [ ạ=POLITE ] ?
      also:
        - S T V O X Xb
        - trước đây cô có sưu tầm bưu thiếp hay không ạ?
        - S V O T X Xb
    past-habits.5:
      say: T trước_đây=formerly:trước_đây@past-habit-with(trước_đây) | S bố_mẹ=parent tôi=i>my | V [ thường=HABITUAL ] không=not khoá=lock | O cửa=door .
      also:
        - S T V O
        - trước đây bố mẹ tôi không thường khoá cửa.
        - bố mẹ tôi trước đây không thường khoá cửa.
        - S V O T
    start-stop-become.1:
      say: S Mia=mia | V [ đã=PAST ] bắt_đầu=start@start-stop-with(bắt_đầu) | Vb đến=come>go | P phòng_tập=gym .
      not: bắt_đầu đến > đến bắt_đầu @word-before-word(bắt_đầu,đến) / bắt_đầu để đến / bắt_đầu là đến @plain-verb-with(bắt_đầu)
    start-stop-become.2:
      say: S con_gái=daughter [ của=of ] anh_chị=you-plural:anh_chị>your | V [ đã=PAST ] hết=stop-doing:hết@start-stop-with(hết) | Vb ho=cough | T [ về=at:về ] đêm=night | X chưa=yet+QUESTION ?
      also: (T , S / S T) V Vb X
    start-stop-become.3:
      say: S Nina=nina | V muốn=want | Vb trở_thành=become@become-with(trở_thành) | C nhà_nghiên_cứu=researcher | T sau_khi=after:sau_khi tốt_nghiệp=graduation .
      also:
        - (T , S / S T) V Vb C
        - S V T Vb C
      not: muốn trở_thành > muốn trở_nên @word-for-this-sense(trở_thành,trở_nên) / trở_thành muốn @word-before-word(muốn,trở_thành) / muốn để trở_thành @plain-verb-with(muốn)
    start-stop-become.4:
      say: S tôi=i | V [ đã=PAST ] thôi=stop-doing@start-stop-with(thôi) | Vb cạo_râu=shave | L2 vì=because | V2 muốn=want | O2 nuôi=grow:nuôi râu=beard .
      also: L2 V2 O2 , S V Vb
    start-stop-become.5:
      say: S khí_hậu=climate | P [ ở=at>in ] vùng=region này=this | V [ đang=PROGRESSIVE ] [ trở_nên=become:trở_nên@become-with(trở_nên) ] | C khô=dry hơn=more .
      also: P S V C
      not: trở_nên khô hơn > trở_thành khô hơn @word-for-this-sense(trở_nên,trở_thành) / khô hơn trở_nên @complement-after-verb / trở_nên hơn khô @word-before-word(khô,hơn)
    story.1:
      say: T trước_đây=formerly:trước_đây | S ông_Silva=mr-silva | V thường=HABITUAL khiêu_vũ=dance | M với=with vợ=wife | P bên_cạnh=next-to đài_phun_nước=fountain .
    story.2:
      say: L2 sau_khi=after:sau_khi | S2 bà=she:bà | V2 mất=die:mất , | S ông=he:ông | V không=not còn=still:còn>stop-doing | Vb đến=come>go | P đó=there:đó | L3 và=and | V3 trở_nên=become:trở_nên | C3 cô_đơn=lonely .
      clauses: 3=main
    story.3:
      say: T một=one ngày=day Chủ_nhật=sunday , | S Omar=omar | V đưa=take-somewhere:đưa | O ông=he:ông | P đến=to đó=there:đó | L2 và=and | V2 bắt_đầu=start | V2b chơi=play-music | O2 bài_hát=song yêu_thích=favorite của=of bà=she:bà>her .
      clauses: 2=main
    story.4:
      say: S cô=CLASSIFIER con_gái=daughter nhỏ=small của=of Omar=omar | V nắm_lấy=grab | O tay=hand ông_Silva=mr-silva , | L2 rồi=then:rồi>and | S2 hai=two ông_cháu=they:ông_cháu | V2 cùng=together:cùng khiêu_vũ=dance .
      clauses: 2=main
    story.5:
      say: T ngày_xưa=formerly:ngày_xưa | S vợ=wife ông=i:ông>my | X cũng=also | V hay=HABITUAL giẫm=step-verb | P lên=up>on chân=foot ông=i:ông>my | Xb đấy=EMPHASIS !
  questions:
    - Trước đây vợ chồng ông Silva thường khiêu vũ ở đâu? | Bên cạnh đài phun nước. | Trên cầu. | Trong vườn nhà.
    - Bây giờ ai khiêu vũ với ông Silva? | Con gái Omar. | Vợ Omar. | Mẹ Omar.

the-news:
  title: Tin tức
  patterns:
    what-was-done:
      name: Câu bị động
      shape:
        - S bị E V
        - S được V
      notes: passive-with(bị) passive-with(được) doer-before-verb
      forms:
        - khen → được khen
        - bắt giữ → bị bắt giữ
    people-in-general:
      name: Nói về mọi người nói chung
      shape:
        - người ta V O
        - không nên V O
      notes: people-in-general-with(người_ta)
  sentences:
    what-was-done.1:
      say: S [ cây=CLASSIFIER ] cầu=bridge cũ=old | V [ đã=PAST ] bị=suffer:bị+PASSIVE>damage-verb@passive-with(bị) | E@word-before-word(bão,làm_hỏng) bão=storm@doer-before-verb | Vb làm_hỏng=damage-verb .
      also: bão đã làm hỏng cây cầu cũ.
      not: bị bão làm_hỏng > được bão làm_hỏng @word-for-this-sense(bị,được) / bị làm_hỏng bão @doer-before-verb / là bão làm_hỏng @passive-with(bị)
    what-was-done.2:
      say: T hôm_qua=yesterday , | S hai=two [ người=CLASSIFIER ] đàn_ông=man | V [ đã=PAST ] bị=suffer:bị+PASSIVE@passive-with(bị) bắt_giữ=arrest | P ở=at biên_giới=border .
      also:
        - S (T V P / V (P T))
        - (T P) , S V
        - P , S V T
      not: bị bắt_giữ > bị của bắt_giữ @word-not-needed(của) / bắt_giữ bị @word-before-word(bị,bắt_giữ) / là bắt_giữ @passive-with(bị)
    what-was-done.3:
      say: S thư_viện=library | V [ sẽ=FUTURE ] [ được=get:được+PASSIVE@passive-with(được) ] xây_lại=rebuild | T [ vào=in:vào ] năm=year sau=next .
      also: (S T) V
      not: sẽ được xây_lại > được sẽ xây_lại @word-before-word(sẽ,được) / sẽ là xây_lại @passive-with(được) / được xây_lại sẽ @marker-before-verb(sẽ)
    what-was-done.4:
      say: S [ một=one ] loài=species nhện=spider hiếm=rare | V [ đã=PAST ] được=get:được+PASSIVE@passive-with(được) phát_hiện=discover | P trong=in hang_động=cave .
      also:
        - P , S V
        - trong hang động đã phát hiện được một loài nhện hiếm.
        - đã phát hiện được một loài nhện hiếm trong hang động.
        - đã phát hiện một loài nhện hiếm trong hang động.
        - loài nhện hiếm đã được phát hiện trong một hang động.
        - trong một hang động, loài nhện hiếm đã được phát hiện.
        - đã phát hiện được loài nhện hiếm trong một hang động.
    what-was-done.5:
      say: S chúng_tôi=we | V [ đã=PAST ] không=not được=get:được+PASSIVE@passive-with(được) cảnh_báo=warn | O về=about [ những=PLURAL ] rủi_ro=risk [ đó=that ] .
      also: O , S V
    people-in-general.1:
      say: P ở=at>in Ấn_Độ=india , | S người_ta=people@people-in-general-with(người_ta) | V nấu_ăn=cook:nấu_ăn | M với=with nhiều=many [ loại=kind ] gia_vị=spice khác_nhau=different .
      also:
        - S (P V-M)
        - ở Ấn Độ, người ta nấu ăn với các loại gia vị khác nhau.
        - ở Ấn Độ, người ta nấu ăn với những loại gia vị khác nhau.
        - S V M P
      not: người_ta > một @word-for-this-sense(người_ta,một) / các người_ta @word-not-needed(các) / những người_ta @word-not-needed(những)
    people-in-general.2:
      say: S người_ta=people@people-in-general-with(người_ta) | V lãng_phí=waste | O [ một=one ] lượng=amount thức_ăn=food khổng_lồ=huge .
      also: người ta lãng phí một lượng khổng lồ thức ăn.
      not: người_ta lãng_phí > các người_ta lãng_phí @word-not-needed(các) / lãng_phí người_ta @subject-before-verb / người_ta là lãng_phí @word-not-needed(là)
    people-in-general.3:
      say: S [ ta=one-general:ta@people-in-general-with(ta) ] | V không=not nên=should tin=believe | O [ vào=into ] mọi=every:mọi tít_báo=headline .
    people-in-general.4:
      say: P ở_đây=here | S người_ta=people@people-in-general-with(người_ta) | T thường=normally | V tổ_chức=hold-event>celebrate | O đám_cưới=wedding | M [ như=as ] thế_nào=how ?
      also:
        - S (P T V O / T V O P) M
        - (P T) S V O M
        - (P O) S T V M
        - S T V O M P
        - O P S T V M
    people-in-general.5:
      say: P ở=at>in [ các=PLURAL ] làng=village ven_biển=coastal , | S người_ta=people@people-in-general-with(người_ta) | T thường=generally | V ăn=eat | O nhiều=much cá=fish hơn=more .
      also:
        - ở các làng ven biển, người ta thường ăn cá nhiều hơn.
        - P , T S V O
        - S (P T-V-O)
        - S T V O P
        - người ta ở các làng ven biển thường ăn cá nhiều hơn.
        - người ta thường ăn cá nhiều hơn ở các làng ven biển.
      not: người_ta thường ăn > một thường ăn @word-for-this-sense(người_ta,một) / thường ăn người_ta @subject-before-verb / người_ta thường bị ăn @word-not-needed(bị)
    story.1:
      say: S người_ta=people | T hiếm_khi=rarely | V đọc=read | O những=PLURAL bài_báo=article nghiêm_túc=serious:nghiêm_túc về=about kinh_tế=economy của=of Leo=leo .
    story.2:
      say: T một_hôm=one-day , | S anh_ấy=he | V leo=climb | P lên=up cây=tree | L2 để=so-that | V2 cứu=rescue | O2 một=one con=CLASSIFIER vẹt=parrot | L3 rồi=then:rồi>and | V3 không=not xuống=descend được=can:được .
      clauses: 3=main
    story.3:
      say: S con=CLASSIFIER vẹt=parrot | V bay=fly | P về=return:về nhà=home , | L2 còn=whereas:còn>but | S2 Leo=leo thì=TOPIC | V2 được=get:được+PASSIVE>rescue | E2@word-before-word(lính_cứu_hoả,giải_cứu) lính_cứu_hoả=firefighter@doer-before-verb | V2b giải_cứu=rescue:giải_cứu .
      clauses: 2=main
    story.4:
      say: T sáng=morning:sáng hôm=day:hôm sau=next , | S ảnh=photo của=of anh_ấy=he>his | V được=get:được+PASSIVE in=print | P trên=on mọi=every:mọi tờ=CLASSIFIER báo=newspaper .
    story.5:
      say: T sau=after mười=ten năm=year , | Tb cuối_cùng=finally | S anh=i:anh | V cũng=also thành=become:thành>be | C người_nổi_tiếng=celebrity !
  questions:
    - Các bài báo của Leo viết về cái gì? | Kinh tế. | Động vật hoang dã. | Người nổi tiếng.
    - Chuyện gì xảy ra với con vẹt? | Nó bay về nhà. | Nó bị lính cứu hoả bắt. | Nó ở lại trên cây.

guessing:
  title: Phỏng đoán
  patterns:
    what-may-be:
      name: Nói điều có thể đúng
      shape:
        - có thể S V O
        - S có thể V O
      notes: possibility-with(có_thể)
    must-or-seems:
      name: Nói điều chắc là đúng hay có vẻ đúng
      shape:
        - chắc hẳn S V
        - S có vẻ C
      notes: deduction-with(chắc_hẳn) seeming-with(có_vẻ)
  sentences:
    what-may-be.1:
      say: X có_thể=may@possibility-with(có_thể) | S chìa_khoá=key | V ở=be:ở | P trong=in ba_lô=backpack [ của=of ] anh=you:anh>your .
      also:
        - S X V P
        - (X S) P ~V
        - có thể chìa khoá ở ba lô của anh.
        - chìa khoá có thể ở ba lô của anh.
      not: có_thể chìa_khoá ở > chìa_khoá ở có_thể @adverb-before-verb / chìa_khoá biết ở @word-for-this-sense(có_thể,biết) / chìa_khoá được_phép ở @word-for-this-sense(có_thể,được_phép)
    what-may-be.2:
      say: X có_thể=may@possibility-with(có_thể) | S cô=you:cô | V [ bị=suffer:bị>have ] | O nhiễm_trùng=infection nhẹ=mild .
      also: S X V O
      not: có_thể cô bị > cô bị có_thể @adverb-before-verb / cô được_phép bị @word-for-this-sense(có_thể,được_phép) / có_thể cô được @word-for-this-sense(bị,được)
    what-may-be.3:
      say: T tối_nay=tonight | X có_thể=may@possibility-with(có_thể) | V [ sẽ=FUTURE ] có=exist | S bão_tuyết=snowstorm .
      also:
        - X (T V-S)
        - tối nay sẽ có thể có bão tuyết.
    what-may-be.4:
      say: S [ anh_chị=you-plural:anh_chị ] | V đừng=not:đừng+IMPERATIVE ăn=eat | O [ những=PLURAL cây=CLASSIFIER ] nấm=mushroom đó=that , | L2 [ vì=because ] | S2 [ chúng=they:chúng ] | X2 có_thể=may@possibility-with(có_thể) | C2 có_độc=poisonous .
      also:
        - S V O , L2 X2 S2 C2
        - L2 (S2 X2) C2 , S V O
        - L2 O X2 C2 , S V S2
        - O S V , L2 (S2 X2) C2
        - anh chị đừng ăn những nấm đó, vì chúng có thể có độc.
        - anh chị đừng ăn cây nấm đó, vì có thể có độc.
    what-may-be.5:
      say: X có_thể=may@possibility-with(có_thể) | S chúng_ta=we:chúng_ta | V [ sẽ=FUTURE ] không=not [ kịp=on-time:kịp ] đến=reach | P bến_cảng=harbor | T trước=before hoàng_hôn=sunset .
      also:
        - S X V P T
        - T , (X S) V P
        - có thể chúng ta sẽ không đến kịp bến cảng trước hoàng hôn.
        - chúng ta có thể sẽ không đến kịp bến cảng trước hoàng hôn.
        - có thể chúng ta sẽ không đến bến cảng kịp trước hoàng hôn.
        - chúng ta có thể sẽ không đến bến cảng kịp trước hoàng hôn.
        - X T S V P
      not: có_thể chúng_ta sẽ không kịp > chúng_ta sẽ không kịp có_thể @word-before-word(có_thể,không) / có_thể chúng_ta không sẽ kịp @word-before-word(sẽ,không) / có_thể chúng_ta sẽ đừng kịp @word-for-this-sense(không,đừng)
    must-or-seems.1:
      say: X chắc_hẳn=must-deduction@deduction-with(chắc_hẳn) | S cháu=you:cháu | C [ rất=very ] tự_hào=proud | M về=about con_gái=daughter [ mình=self>your ] .
      also: S X C M
    must-or-seems.2:
      say: S cô_Novak=ms-novak | X có_vẻ=seem@seeming-with(có_vẻ) | C hài_lòng=satisfied | M với=with sự_tiến_bộ=progress của=of tôi=i>my .
      also: X S C M
      not: có_vẻ hài_lòng > hài_lòng có_vẻ @adverb-before-verb / có_vẻ để hài_lòng @word-not-needed(để) / xuất_hiện hài_lòng @word-for-this-sense(có_vẻ,xuất_hiện)
    must-or-seems.3:
      say: X chắc_hẳn=must-deduction@deduction-with(chắc_hẳn) | V có=exist | S lỗi=mistake | P trong=in [ những=PLURAL ] phép_tính=calculation này=this .
      also:
        - (P X) V S
        - những phép tính này chắc hẳn có lỗi.
        - chắc hẳn những phép tính này có lỗi.
        - chắc hẳn có lỗi ở những phép tính này.
        - chắc hẳn có lỗi ở trong những phép tính này.
        - ở trong những phép tính này chắc hẳn có lỗi.
        - chắc hẳn ở trong những phép tính này có lỗi.
      not: chắc_hẳn có lỗi > có chắc_hẳn lỗi @adverb-before-verb / chắc_hẳn ở lỗi @existence-with(có) / chắc_hẳn để có lỗi @word-not-needed(để)
    must-or-seems.4:
      say: S giá=price | P [ ở=at ] khách_sạn=hotel này=this | X có_vẻ=seem@seeming-with(có_vẻ) | C hợp_lý=reasonable .
      also:
        - X (S P) C
        - P (S X) C
    must-or-seems.5:
      say: S [ chiếc=CLASSIFIER ] vòng_tay=bracelet này=this | C rất=very rẻ=cheap , | L2 [ nên=so ] | X2 chắc_hẳn=must-deduction@deduction-with(chắc_hẳn) | V2 là=be | C2 [ hàng=goods ] giả=fake .
      clauses: 2=main
      also: chiếc vòng tay này rất rẻ, nên chắc hẳn hàng giả.
      not: chắc_hẳn là hàng giả > là chắc_hẳn hàng giả / là hàng chắc_hẳn giả @adverb-before-verb / chắc_hẳn là giả hàng @adjective-after-noun
    story.1:
      say: S Sara=sara | V về=return:về>come | P nhà=home | L2 và=and | V2 thấy=see>find | O2 một=one vật=object màu=color:màu đen=black kỳ_lạ=strange | P2 trên=on bàn=table .
      clauses: 2=main
    story.2:
      say: S cô_ấy=she | V nghĩ=think | X2 có_thể=may | S2 đó=that>it | V2 là=be | C2 hòn_đá=rock dùng=use cho=for bài_giảng=lesson:bài_giảng về=about núi_lửa=volcano của=of Omar=omar .
      clauses: 2=O
    story.3:
      say: S cái=CLASSIFIER này=this | X chắc_hẳn=must-deduction | C đã=already:đã một=one triệu=million năm=year tuổi=old:tuổi | Xb rồi=already !
    story.4:
      say: S Omar=omar | X có_vẻ=seem | C ngượng=embarrassed , | L2 rồi=then:rồi>and | M2 lặng_lẽ=quietly:lặng_lẽ | V2 cắm=put:cắm | O2 một=one cây=CLASSIFIER nến=candle | P2 lên=up>on đó=that>it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V hôn=kiss | O anh_ấy=he | L2 rồi=then:rồi>and | M2 dũng_cảm=bravely | V2 ăn=eat | O2 một=one miếng=piece bánh=cake:bánh sinh_nhật=birthday của=of mình=self>her .
      clauses: 2=main
  questions:
    - Sara nghĩ vật đó là gì? | Một hòn đá. | Một cái mũ. | Một món đồ chơi.
    - Thật ra vật đó là gì? | Một cái bánh sinh nhật. | Một cái đèn. | Một ổ bánh mì.

obstacles:
  title: Trở ngại
  patterns:
    too-or-enough:
      name: Quá mức hay vừa đủ
      shape:
        - S quá C
        - S đủ C để V
      notes: too-much-with(quá) enough-with(đủ)
      forms:
        - hẹp → quá hẹp
        - sắc → đủ sắc
    against-expectation:
      name: Dù vậy điều đó vẫn đúng
      shape:
        - mặc dù S V nhưng S vẫn V
        - tuy S V nhưng S V
      notes: although-with(mặc_dù) fixed-pair(tuy,nhưng)
  sentences:
    too-or-enough.1:
      say: S [ con=CLASSIFIER ] phố=street này=this | C quá=too@too-much-with(quá) hẹp=narrow | E đối_với=for:đối_với xe_buýt=bus .
      also:
        - E , S C
        - con phố này hẹp quá đối với xe buýt.
        - đối với xe buýt, con phố này hẹp quá.
    too-or-enough.2:
      say: S [ con=CLASSIFIER ] dao=knife | C không=not đủ=enough@enough-with(đủ) sắc=sharp | L2 để=so-that | V2 cắt=cut | O2 [ quả=CLASSIFIER ] dứa=pineapple .
      also:
        - con dao không sắc đủ để cắt quả dứa.
        - L2 V2 O2 , S C
        - S C V2 O2 ~L2
      not: không đủ sắc > đủ không sắc @word-before-word(không,đủ) / không đủ của sắc @word-not-needed(của) / không là đủ sắc @adjective-is-verb
    too-or-enough.3:
      say: S tôi=i | V không=not [ có=have ] | O đủ=enough@enough-with(đủ) kiên_nhẫn=patience:kiên_nhẫn | L2 [ để=so-that ] | V2 chơi=play | O2 cờ_vua=chess .
      not: có đủ kiên_nhẫn để > đủ có kiên_nhẫn để @word-before-word(có,đủ) / có đủ của kiên_nhẫn để @word-not-needed(của) / có đủ kiên_nhẫn rằng @word-for-this-sense(để,rằng)
    too-or-enough.4:
      say: V có=exist | S quá=too@too-much-with(quá) nhiều=much nhựa=plastic | P trong=in đại_dương=ocean .
      also:
        - P V S
        - đại dương có quá nhiều nhựa.
        - trong đại dương có nhiều nhựa quá.
        - có nhiều nhựa trong đại dương quá.
        - trong đại dương quá nhiều nhựa.
        - nhựa trong đại dương quá nhiều.
        - đại dương có nhiều nhựa quá.
      not: quá nhiều nhựa > quá nhựa @word-needed(nhiều) / cũng nhiều nhựa @word-for-this-sense(quá,cũng) / quá nhiều của nhựa @word-not-needed(của)
    too-or-enough.5:
      say: S con_trai=son [ của=of ] chị=you:chị>your | C [ đã=already:đã ] đủ=enough@enough-with(đủ) lớn=large>old | L2 để=so-that | V2 đi_du_lịch=travel | M2 một_mình=alone | X chưa=yet+QUESTION ?
      also:
        - S C L2 M2 V2 X
        - con trai của chị đã lớn đủ để đi du lịch một mình chưa?
        - S C V2 M2 X ~L2
    against-expectation.1:
      say: L2 mặc_dù=although@although-with(mặc_dù) | S2 lối_đi=path | C2 [ rất=very ] dốc=steep | L nhưng=but | S bọn_em=we:bọn_em | X [ vẫn=still ] | V lên_đến=reach:lên_đến | P đỉnh=top .
      also:
        - S X V P L2 S2 C2 ~L
        - S2 L2 C2 L S X V P
        - S2 C2 L S X V P ~L2
        - (L2 S2) C2 , S X V P ~L
      not: nhưng bọn_em vẫn > nên bọn_em vẫn @fixed-pair(mặc_dù,nhưng) / nhưng vẫn bọn_em @word-before-word(bọn_em,vẫn) / bọn_em nhưng vẫn @linker-first
    against-expectation.2:
      say: L2 tuy=although:tuy@although-with(tuy) | C2 có_tài=talented | L nhưng=but | S cô_ấy=she | C không=not tự_tin=confidence:tự_tin lắm=very:lắm>much .
      also:
        - (S L2) C2 L C
        - (S C2 L / C2 L S) C ~L2
        - (L2 C2 , S C / S C , L2 C2) ~L
        - tuy có tài nhưng cô ấy không tự tin.
        - cô ấy tuy có tài nhưng không tự tin.
        - tuy cô ấy có tài nhưng không tự tin.
      not: nhưng > nên / thì / và @fixed-pair(tuy,nhưng)
    against-expectation.3:
      say: S tôi=i | V yêu=love | O nghề=profession [ của=of mình=self>my ] , | L2 mặc_dù=although@although-with(mặc_dù) | S2 công_việc=job>it | T2 thường=often | C2 [ rất=very ] căng_thẳng=stressful .
      also:
        - L2 S2 T2 C2 , S V O
        - (S V O , L2 T2 C2 / L2 T2 C2 , S V O) ~S2
        - S2 L2 T2 C2 , S V O
        - tôi rất yêu nghề của mình, mặc dù công việc thường căng thẳng.
        - mặc dù công việc thường căng thẳng, tôi rất yêu nghề của mình.
        - tôi yêu nghề, mặc dù công việc của mình thường rất căng thẳng.
        - tôi rất yêu nghề, mặc dù công việc của mình thường căng thẳng.
    against-expectation.4:
      say: L2 mặc_dù=although@although-with(mặc_dù) | T2 thường=often | V2 cãi_nhau=argue | L nhưng=but | S họ=they | X [ vẫn=still ] | V tôn_trọng=respect-verb | O nhau=each-other .
      also:
        - S X V O L2 T2 V2 ~L
        - (L2 S) T2 V2 L X V O
        - (S T2 V2 L / T2 V2 L S) X V O ~L2
        - L2 T2 V2 , S X V O ~L
      not: nhưng họ vẫn > nên họ vẫn @fixed-pair(mặc_dù,nhưng) / nhưng vẫn họ @word-before-word(họ,vẫn) / họ vẫn nhưng @linker-first
    against-expectation.5:
      say: S anh_ấy=he | X [ vẫn=still ] | V nhận_ra=recognize | O tôi=i | L2 mặc_dù=although@although-with(mặc_dù) | S2 tôi=i | V2 [ đang=PROGRESSIVE ] đội=wear:đội | O2 mũ_bảo_hiểm=helmet .
      also: L2 S2 V2 O2 , S X V O
    story.1:
      say: S nhà_hàng=restaurant của=of Tom=tom | C quá=too nhỏ=small | L2 để=so-that>for | V2 tổ_chức=hold-event | O2 tiệc=party:tiệc sinh_nhật=birthday Nina=nina .
    story.2:
      say: L2 tuy=although:tuy | V2 có=have | O2 đủ=enough thức_ăn=food | R2 cho=for mọi_người=everyone | L nhưng=but | S anh_ấy=he | X chỉ=only | V có=have | O mười_hai=twelve cái=CLASSIFIER ghế=chair .
    story.3:
      say: L2 mặc_dù=although | V2 ghét=hate | O2 nhạc=music ầm_ĩ=loud , | S ông_Silva=mr-silva | X vẫn=still | M hào_phóng=generously | V cho_mượn=lend>offer | O khu=CLASSIFIER vườn=garden của=of mình=self>his .
    story.4:
      say: T đến=to>at nửa_đêm=midnight , | S các=PLURAL sinh_viên=student | C mệt=tired quá=too , | V2 không=not nhảy=dance:nhảy nổi=can:nổi nữa=more:nữa , | L3 và=and | S3 nhạc=music | V3 dừng_lại=stop:dừng_lại .
      clauses: 2=main 3=main
    story.5:
      say: V bật=play-music:bật | O thêm=more:thêm một=one bài=song:bài nữa=more:nữa thôi=only:thôi | X nhé=SOFTENER>please , | L2 mà=and:mà | V2 mở=play-music:mở | M2 to=loudly hơn=more một_chút=a-little:một_chút !
      clauses: 2=main
  questions:
    - Tom không có đủ thứ gì? | Ghế. | Thức ăn. | Đĩa.
    - Lúc nửa đêm, ai muốn nghe thêm nhạc? | Ông Silva. | Nina. | Các sinh viên.
