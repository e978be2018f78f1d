emphasis:
  title: Nhấn mạnh
  patterns:
    singling-out:
      name: Làm nổi bật một người hay một vật
      shape:
        - chính S đã V O
        - chính S là người V O
      notes: single-out-with(chính) word-before-noun(chính)
    leading-up:
      name: Dẫn dắt đến ý chính
      shape:
        - điều S V là C
        - tất cả những gì S V là C
      notes: lead-up-with(điều) be-for-identity(là)
  sentences:
    singling-out.1:
      say: S chính=EMPHASIS@single-out-with(chính) Nina=nina | V [ đã=PAST ] tìm_thấy=find | O hoá_thạch=fossil | P gần=near [ cây=CLASSIFIER ] cầu=bridge cũ=old .
      also: P , S V O
      not: chính Nina > Nina chính @word-before-noun(chính) / rất Nina @single-out-with(chính) / chính Nina ai @word-not-needed(ai)
    singling-out.2:
      say: S chính=EMPHASIS@single-out-with(chính) sự_đơn_giản=simplicity của=of thiết_kế=design này=this | V khiến=make:khiến | O nó=it | C đẹp=beautiful đến_thế=so-degree .
      also:
        - chính sự đơn giản khiến thiết kế này đẹp đến thế.
        - chính sự đơn giản của nó khiến thiết kế này đẹp đến thế.
        - chính sự đơn giản của thiết kế này khiến nó rất đẹp.
      not: chính sự_đơn_giản > chính của sự_đơn_giản @word-not-needed(của) / rất sự_đơn_giản @single-out-with(chính) / chính rằng sự_đơn_giản @word-not-needed(rằng)
    singling-out.3:
      say: S chính=EMPHASIS@single-out-with(chính) cô=you:cô | V [ đã=PAST ] trấn_an=reassure | O cháu=i:cháu | L2 khi=when-link | S2 cháu=i:cháu | V2 muốn=want | V2b đóng_cửa=close:đóng_cửa | O2 xưởng_thiết_kế=studio .
      also: L2 S2 V2 V2b O2 , S V O
      not: chính cô đã > cô đã chính @word-before-word(chính,cô) / rất cô đã @single-out-with(chính) / chính cô ai đã @word-not-needed(ai)
    singling-out.4:
      say: P@emphasis-first chính=EMPHASIS@single-out-with(chính) tại=at:tại>in Tokyo=tokyo , | S chúng_ta=we:chúng_ta | V [ đã=PAST ] cộng_tác=collaborate | T lần_đầu_tiên=first-time | M trong=in>on [ một=one ] dự_án=project lớn=large .
      also:
        - P , (S T) V M
        - P , S V M T
        - ((S T) V M / S V (T M)) P
        - chính tại Tokyo, chúng ta đã lần đầu tiên cộng tác trong một dự án lớn.
        - chúng ta đã cộng tác lần đầu tiên trong một dự án lớn tại chính Tokyo.
    singling-out.5:
      say: S chính=EMPHASIS@single-out-with(chính) giọng_mỉa_mai=sarcasm của=of anh_ta=he:anh_ta>his , | Sb@aside-after-phrase [ chứ=but-rather:chứ ] không_phải=not:không_phải lời_phê_bình=criticism , | V [ mới=FOCUS ] làm_mất_lòng=offend | O đồng_nghiệp=colleague .
      also:
        - S V O , Sb
        - chính giọng mỉa mai, chứ không phải lời phê bình của anh ta, mới làm mất lòng đồng nghiệp.
        - không phải lời phê bình, chính giọng mỉa mai của anh ta mới làm mất lòng đồng nghiệp.
        - giọng mỉa mai của anh ta, chứ không phải lời phê bình, mới làm mất lòng đồng nghiệp.
    leading-up.1:
      say: S thứ=thing>what@lead-up-with(thứ) | L2 [ mà=RELATIVE ] | S2 tôi=i | V2 cần=need | V là=be | C [ một=one ] [ căn=CLASSIFIER ] phòng=room rộng_rãi=spacious [ và=and ] thông_gió=ventilation:thông_gió tốt=good .
      clauses: 2=in-S
      also:
        - C V S L2 S2 V2
        - thứ mà tôi cần là một căn phòng thông gió tốt và rộng rãi.
      not: thứ mà tôi cần là > gì tôi cần là @word-for-this-sense(thứ,gì) / mà tôi cần thứ là @relative-after-noun / thứ mà tôi cần @word-needed(là)
    leading-up.2:
      say: S điều=thing:điều>what@lead-up-with(điều) | S2 chúng_tôi=we | V2 khâm_phục=admire | M2 nhất=most | P2 ở=at>about Nina=nina | V là=be | C sự_kiên_cường=resilience trong=in [ những=PLURAL ] giai_đoạn=times-period khó_khăn=difficult:khó_khăn .
      clauses: 2=in-S
      also:
        - (P2 , S S2 V2 M2 / S S2 V2 P2 M2) V C
        - C V S S2 V2 (M2 P2)
        - điều ở Nina chúng tôi khâm phục nhất là sự kiên cường trong những giai đoạn khó khăn.
    leading-up.3:
      say: S điều=thing:điều>what@lead-up-with(điều) | V2 [ khiến=CAUSATIVE>worry-someone ] | R2 [ các=PLURAL ] nhà_nghiên_cứu=researcher | V2b lo_ngại=worry:lo_ngại>worry-someone | V là=be | C sự_suy_giảm=loss:sự_suy_giảm đa_dạng_sinh_học=biodiversity ở=at>in sông_ngòi=river:sông_ngòi nước_ta=country:nước_ta>our .
      clauses: 2=in-S
      also:
        - C V S V2 R2 V2b
        - điều khiến nhà nghiên cứu lo ngại là sự suy giảm đa dạng sinh học ở các sông ngòi nước ta.
      not: điều > gì @word-for-this-sense(điều,gì) / nào / rằng @lead-up-with(điều)
    leading-up.4:
      say: S tất_cả=all những_gì=what:những_gì@lead-up-with(những_gì) | S2 tôi=i | V2 muốn=want | T2 sau=after [ một=one ] cuộc_họp=meeting tẻ_nhạt=tedious | V là=be | C [ một=one ] cuộc_dạo_bộ=walk-noun sảng_khoái=refreshing .
      clauses: 2=in-S
      also:
        - T2 , S S2 V2 V C
        - S S2 V2 V C T2
        - C V S S2 V2 T2
        - T2 , C V S S2 V2
        - những gì tôi muốn sau một cuộc họp tẻ nhạt là một cuộc dạo bộ sảng khoái.
      not: những_gì tôi muốn > rằng tôi muốn @lead-up-with(những_gì) / tôi muốn những_gì @relative-after-noun / những_gì muốn tôi @subject-before-verb
    leading-up.5:
      say: S việc=matter:việc>what@lead-up-with(việc) | S2 cháu=you:cháu | V2 nên=should làm=do | T2 trước_tiên=first-adv | V là=be | V3 rút_phích_cắm=unplug | O3 mọi=every:mọi thiết_bị_điện=appliance trong=in bếp=kitchen .
      clauses: 2=in-S 3=C
      also:
        - (S T2) S2 V2 V V3 O3
        - V3 O3 V S (T2 S2-V2)
        - S S2 T2 V2 V V3 O3
    story.1:
      say: T sáng=morning:sáng nào=any:nào>every | S ông_Silva=mr-silva | X cũng=also | V phát_hiện=discover | S2 thêm=more:thêm>other một=one cây_con=seedling | V2 biến_mất=disappear | P2 khỏi=from:khỏi vườn=garden .
      clauses: 2=O
    story.2:
      say: S ông=i:ông | V dám_chắc=certain:dám_chắc | S2 chính=EMPHASIS con=CLASSIFIER chó=dog của=of cháu=you:cháu>your | V2 đang=PROGRESSIVE phá=destroy | O2 rau=vegetable của=of ông=i:ông>my .
      clauses: 2=O
    story.3:
      say: S Tom=tom | M miễn_cưỡng=reluctantly | V đồng_ý=agree-consent | Vb canh=watch:canh | O vườn=garden | Mb cùng=with:cùng ông=he:ông | T@duration-after-verb suốt=throughout>spend-time một=one đêm=night se_lạnh=chilly .
    story.4:
      say: S thứ=thing>what | S2 họ=they | V2 thấy=see | T2 lúc=at:lúc nửa_đêm=midnight | V là=be | C một=one đội_quân=army ốc_sên=snail | V3 đang=PROGRESSIVE hành_quân=march-verb | P3 về_phía=toward luống=CLASSIFIER xà_lách=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T hôm=day:hôm sau=next , | S con=CLASSIFIER chó=dog | V nhận_được=receive | O một=one lời_xin_lỗi=apology chính_thức=formal và=and một=one khúc=CLASSIFIER xương=bone khổng_lồ=enormous .
  questions:
    - Con gì đã phá rau? | Ốc sên. | Bồ câu. | Con chó của Tom.
    - Ngoài lời xin lỗi, con chó còn nhận được gì? | Một khúc xương. | Một quả bóng. | Một cái chăn.

whatever-happens:
  title: Dù thế nào đi nữa
  patterns:
    no-matter-how:
      name: Mức độ nào cũng vậy
      shape:
        - dù C đến đâu , S vẫn V
        - dù S có V thế nào , S cũng V
      notes: no-matter-with(dù) fixed-pair(dù,vẫn)
    covering-every-case:
      name: Bao quát mọi trường hợp
      shape:
        - dù V gì , S cũng V
        - V đâu S cũng V
        - dù V hay không , S vẫn V
      notes: no-matter-with(dù) sums-up-before-verb(cũng) whether-or-not-with(hay_không)
  sentences:
    no-matter-how.1:
      say: L2 dù=no-matter@no-matter-with(dù) | C2 mệt=tired đến_đâu=how:đến_đâu , | S Sara=sara | X vẫn=still | T [ luôn=always ] | C tế_nhị=tactful | M với=with bệnh_nhân=patient .
      also:
        - (S L2) C2 X T C M
        - S X T C M , L2 C2
        - (S C2) X T C M ~L2
        - dù mệt đến đâu, Sara luôn tế nhị với bệnh nhân.
        - S T C M , L2 C2 ~X
        - L2 C2 , M S X T C
      not: dù mệt đến_đâu > dù đến_đâu mệt @word-before-word(mệt,đến_đâu) / mệt đến_đâu dù @linker-first / nếu mệt đến_đâu @no-matter-with(dù)
    no-matter-how.2:
      say: L2 dù=no-matter@no-matter-with(dù) | S2 [ em=you:em ] | V2 [ có=EMPHASIS ] nịnh=flatter | M2 thế_nào=how [ đi_nữa=EMPHASIS ] , | S chị=i:chị | X cũng=also | V không=not cho=give>lend | R em=you:em | Vb mượn=borrow>lend | O ô_tô=car .
      also:
        - S X V R Vb O , L2 S2 V2 M2
        - S V R Vb O , L2 S2 V2 M2 ~X
        - S2 V2 M2 , S X V R Vb O ~L2
        - S2 L2 V2 M2 , S X V R Vb O
      not: chị cũng không > cũng chị không @word-before-word(chị,cũng) / chị không cũng @word-before-word(cũng,không) / nên chị không @fixed-pair(dù,cũng)
    no-matter-how.3:
      say: L2 dù=no-matter@no-matter-with(dù) | S2 chúng_tôi=we | V2 [ có=EMPHASIS ] lau_dọn=clean-verb | O2 ban_công=balcony | T2 thường_xuyên=often:thường_xuyên đến_đâu=how:đến_đâu , | S [ lũ=PLURAL ] bồ_câu=pigeon | X vẫn=still>always | V quay_lại=return:quay_lại .
      also:
        - S X V , L2 S2 V2 O2 T2
        - S2 V2 O2 T2 , S X V ~L2
        - S2 L2 V2 O2 T2 , S X V
        - dù chúng tôi có thường xuyên lau dọn ban công đến đâu, lũ bồ câu vẫn quay lại.
        - lũ bồ câu vẫn quay lại, dù chúng tôi có thường xuyên lau dọn ban công đến đâu.
    no-matter-how.4:
      say: S nhà_báo=journalist | V phải=must kiểm_tra=check | O mọi=every:mọi tin_đồn=rumor , | L2 dù=no-matter@no-matter-with(dù) | S2 [ nó=it ] | V2 nghe=sound-verb | C2 có_lý=plausible đến_đâu=how:đến_đâu .
      also:
        - L2 S2 V2 C2 , S V O
        - O , L2 S2 V2 C2 , S V
        - nhà báo phải kiểm tra mọi tin đồn, dù nghe nó có lý đến đâu.
        - nhà báo phải kiểm tra mọi tin đồn, dù nó có lý đến đâu.
      not: có_lý đến_đâu > đến_đâu có_lý @word-before-word(có_lý,đến_đâu) / có_lý tại_sao @no-matter-with(đến_đâu) / rất có_lý đến_đâu @word-not-needed(rất)
    no-matter-how.5:
      say: L2 dù=no-matter@no-matter-with(dù) | S2 nhiệm_vụ=task | X2 có_vẻ=seem | C2 cam_go=daunting đến_mấy=how:đến_mấy , | S những=PLURAL [ người=CLASSIFIER ] phụ_nữ=woman này=this | X cũng=also | V [ sẽ=FUTURE ] hoàn_thành=finish .
      also:
        - S2 L2 X2 C2 , S X V
        - S2 X2 C2 , S X V ~L2
        - L2 X2 C2 , S X V S2
        - S V (S2 L2) X2 C2 ~X
        - S X V S2 , L2 X2 C2
        - S X V , L2 S2 X2 C2
    covering-every-case.1:
      say: L2 dù=no-matter@no-matter-with(dù) | V2 có=exist>happen | S2 chuyện_gì=whatever:chuyện_gì | V2b [ xảy_ra=happen ] | P2 ở=at chỗ_làm=work-noun:chỗ_làm , | S em=you:em | X cũng=also | T [ luôn=always ] | V có_thể=can tâm_sự=confide | R với=with anh=i:anh .
      also:
        - (L2 P2) V2 S2 V2b , S X T V R
        - L2 V2 V2b S2 P2 , S X T V R
        - L2 P2 V2 V2b S2 , S X T V R
        - S T V R , L2 (P2 V2-S2-V2b) ~X
        - L2 (P2 V2-S2-V2b) , S T V R ~X
        - S X T V R , L2 (P2 V2-S2-V2b)
        - dù chuyện gì xảy ra ở chỗ làm, em cũng luôn có thể tâm sự với anh.
        - dù chuyện gì xảy ra ở chỗ làm, em luôn có thể tâm sự với anh.
        - em luôn có thể tâm sự với anh, dù chuyện gì xảy ra ở chỗ làm.
        - dù có chuyện gì xảy ra ở chỗ làm, em cũng có thể luôn tâm sự với anh.
      not: em cũng luôn > cũng em luôn @word-before-word(em,cũng) / em luôn cũng @word-before-word(cũng,luôn) / nên em luôn @fixed-pair(dù,cũng)
    covering-every-case.2:
      say: L2 dù=no-matter@no-matter-with(dù) | V2 là=be | C2 ai=who>whoever , | S người=person>whoever | V3 thiết_kế=design-verb | O3 bộ_máy=mechanism tinh_xảo=ingenious này=this | X cũng=also | V biết=know | M [ rất=very ] nhiều=much | O về=about đồng_hồ=clock .
      clauses: 3=in-S
      also:
        - S V3 O3 , L2 V2 C2 , X V M O
        - L2 S V3 O3 V2 C2 X V M O
        - L2 C2 V2 S V3 O3 X V M O
        - L2 V2 C2 V3 O3 X V M O ~S
        - L2 V2 C2 , S V3 O3 X V O M
        - L2 C2 V3 O3 X V M O ~S ~V2
        - C2 V3 O3 X V M O ~S ~V2 ~L2
        - L2 C2 V2 S V3 O3 X V O M
        - S V3 O3 L2 V2 C2 X V O M
    covering-every-case.3:
      say: L2 dù=no-matter>whether | V2 [ có=EMPHASIS ] thích=like | O2 kết_quả=result | X2@negation-last hay=or:hay@whether-or-not-with(hay_không) không=not , | S chúng_ta=we:chúng_ta | X vẫn=still | V phải=must thanh_toán=pay:thanh_toán | O hoá_đơn=invoice .
      also:
        - S X V O L2 V2 O2 X2
        - S V O L2 V2 O2 X2 ~X
        - (L2 S) V2 O2 X2 X V O
        - V2 O2 X2 , S X V O ~L2
        - L2 V2 O2 X2 , S V O ~X
      not: hay không > không hay @word-before-word(hay,không) / và không / hay đừng @whether-or-not-with(hay_không)
    covering-every-case.4:
      say: L2 [ dù=no-matter ] | V2 đi=go | P2 đâu=where:đâu>wherever@no-matter-with(đâu) | S Mia=mia | X cũng=also@sums-up-before-verb(cũng) | V mang_theo=take:mang_theo | O sổ_ký_hoạ=sketchbook và=and vài=a-few [ cây=CLASSIFIER ] bút_chì=pencil .
      also:
        - (S L2) V2 P2 X V O
        - dù đi đâu Mia cũng mang theo vài cây bút chì và sổ ký hoạ.
        - Mia dù đi đâu cũng mang theo vài cây bút chì và sổ ký hoạ.
        - dù Mia đi đâu cũng mang theo vài cây bút chì và sổ ký hoạ.
      not: đi đâu Mia cũng > đâu đi Mia cũng @word-before-word(đi,đâu) / đi đâu cũng Mia @word-before-word(Mia,cũng) / đi nào Mia cũng @word-for-this-sense(đâu,nào)
    covering-every-case.5:
      say: L2 dù=no-matter@no-matter-with(dù) | V2 chọn=choose | O2 lộ_trình=itinerary nào=which>whichever , | S ông=you:ông | X cũng=also | V [ sẽ=FUTURE ] nghỉ=relax:nghỉ>spend-time | T@duration-after-verb hai=two đêm=night | P trên=on bán_đảo=peninsula .
      also:
        - (L2 V2 O2 , S / (L2 S) V2 O2) X V (T P)
        - (S V2-O2) X V (T P) ~L2
        - S V (T P) L2 V2 O2 ~X
        - S X V (T P) L2 V2 O2
    story.1:
      say: S Omar=omar | V hứa=promise | R với=with con_gái=daughter | L2 rằng=that-clause | L3 dù=no-matter | V3 có=exist>happen | S3 chuyện_gì=whatever:chuyện_gì , | S2 anh=he:anh | X2 cũng=also | V2 sẽ=FUTURE chơi=play-music | O2 ghi_ta=guitar | P2 trong=in>at bữa_tiệc=party của=of con=child:con>her .
      clauses: 2=O 3=under-2
    story.2:
      say: T hôm=day:hôm đó=that , | L2 dù=no-matter | V2 tìm=search | M2 kỹ=carefully:kỹ>hard-adv đến_đâu=how:đến_đâu , | S anh=he:anh | X cũng=also | V không=not thấy=see>find | O cây=CLASSIFIER ghi_ta=guitar .
    story.3:
      say: L2 dù=no-matter>whether | S2 anh=you:anh | V2 có=have | O2 nhạc_cụ=instrument | X2@negation-last hay=or:hay không=not , | S mười=ten đứa_trẻ=child | X vẫn=still | V đang=PROGRESSIVE mong_chờ=expect:mong_chờ | O một=one buổi_hoà_nhạc=concert .
    story.4:
      say: S anh=he:anh | V phát=hand-out | O nồi=pot và=and thìa=spoon gỗ=wood>wooden , | L2 và=and | S2 buổi_hoà_nhạc=concert ngẫu_hứng=spontaneous | V2 đã=PAST thành_công=succeed>success | M2 vang_dội=phenomenal .
      clauses: 2=main
    story.5:
      say: S đó=that | V là=be | C thứ=thing tuyệt=good:tuyệt nhất=most | V2 từng=ever ra_đời=come:ra_đời | P2 từ=from>out mấy=a-few:mấy cái=CLASSIFIER nồi=pot của=of anh=you:anh>your .
      clauses: 2=in-C
  questions:
    - Omar gặp rắc rối gì? | Anh không tìm thấy cây ghi ta. | Anh bị đau tay. | Anh quên hết các bài hát.
    - Bọn trẻ làm gì với mấy cái nồi? | Chơi nhạc. | Nấu súp. | Xếp thành tháp.

hindsight:
  title: Nhìn lại
  patterns:
    another-present:
      name: Quá khứ khác đi thì hiện tại ra sao
      shape: nếu T S V thì bây giờ S đã V
      notes: mixed-condition unreal-result-with(đã) time-from-context
    deducing-the-past:
      name: Suy đoán việc đã xảy ra
      shape:
        - chắc hẳn S đã V O
        - có lẽ S đã V O
      notes: past-deduction-with(chắc_hẳn) possibility-with(có_lẽ) past-with(đã)
  sentences:
    another-present.1:
      say: L2 nếu=if | T2 tối_qua=last-night | S2 anh=i:anh | V2 sạc=charge-battery | O2 điện_thoại=phone | L@correlative-opens-main(thì) [ thì=then:thì ] | T bây_giờ=now@mixed-condition | S chúng_mình=we:chúng_mình | V đã=PAST@unreal-result-with(đã) không=not [ bị=suffer:bị ] lạc_đường=lost .
      also:
        - ((L2 T2) S2 V2 O2 / L2 S2 (T2 V2-O2)) L ((T S) V / S V T)
        - (T S) V L2 (T2 S2-V2-O2)
        - S V T L2 (T2 S2-V2-O2)
        - nếu tối qua anh đã sạc điện thoại thì bây giờ chúng mình không bị lạc đường.
        - nếu tối qua điện thoại anh được sạc thì bây giờ chúng mình đã không bị lạc đường.
      not: đã không bị > không đã bị @word-before-word(đã,không) / đã không được @word-for-this-sense(bị,được) / đã đừng bị @word-for-this-sense(không,đừng)
    another-present.2:
      say: L2 nếu=if | S2 em=you:em | V2 đi=wear:đi | O2 giày=shoe tốt=good hơn=more | L@correlative-opens-main(thì) [ thì=then:thì ] | T bây_giờ=now@mixed-condition | S [ chân=foot>you ] | V đã=PAST không=not [ bị=suffer:bị>have ] phồng_rộp=blister:phồng_rộp .
      also:
        - (L2 S2) V2 O2 L ((T S) V / T V S)
        - L2 V2 O2 L ((T S-S2) V / (T S2) V S)
        - ((T S-S2) V / (T S2) V S) L2 V2 O2
        - (T S) V L2 S2 V2 O2
        - nếu em đã đi giày tốt hơn thì bây giờ chân không bị phồng rộp.
    another-present.3:
      say: L2 nếu=if | T2 [ khi_ấy=at-that-time ] | V2 hoàn_thành=finish | O2 khoá_học_nghề=apprenticeship | L@correlative-opens-main(thì) [ thì=then:thì ] | T bây_giờ=now>today@mixed-condition | S anh_ấy=he | V đã=PAST là=be | C thợ_mộc=carpenter .
      also:
        - (L2 T2) V2 O2 L (T S) V C
        - ((L2 T2) S / L2 S T2) V2 O2 L T V C
        - (T S) V C L2 T2 V2 O2
        - nếu khi ấy đã hoàn thành khoá học nghề thì bây giờ anh ấy là thợ mộc.
        - nếu khi ấy từng hoàn thành khoá học nghề thì bây giờ anh ấy đã là thợ mộc.
        - nếu khi ấy anh ấy từng hoàn thành khoá học nghề thì bây giờ đã là thợ mộc.
      not: đã là thợ_mộc > là đã thợ_mộc @marker-before-verb(đã) / từng là thợ_mộc @word-for-this-sense(đã,từng) / đã thợ_mộc @word-needed(là)
    another-present.4:
      say: L2 nếu=if | V2 không=not phung_phí=squander | O2 tài_sản_thừa_kế=inheritance | L@correlative-opens-main(thì) [ thì=then:thì ] | T [ bây_giờ=now@mixed-condition ] | S họ=they | X vẫn=still | V sở_hữu=own-verb | O vườn_cây_ăn_quả=orchard .
      also:
        - L2 V2 O2 L S T X V O
        - (L2 S) V2 O2 L T X V O
        - (T S) X V O L2 V2 O2
      not: họ vẫn sở_hữu > vẫn họ sở_hữu @word-before-word(họ,vẫn) / họ sở_hữu vẫn @adverb-before-verb / họ vẫn bị sở_hữu @word-not-needed(bị)
    another-present.5:
      say: L2 nếu=if | S2 bố_mẹ=parent | V2 không=not hy_sinh=sacrifice-verb | M2 nhiều=much đến_thế=so-degree | L@correlative-opens-main(thì) [ thì=then:thì ] | Xb@question-particle-first(liệu) [ liệu=whether ] | T bây_giờ=now>today@mixed-condition | S Sara=sara | V có=QUESTION là=be | C bác_sĩ=doctor | X không=QUESTION ?
      also:
        - L2 S2 V2 M2 L (Xb T S) V C X
        - (Xb T S) V C (X L2-S2-V2-M2)
    deducing-the-past.1:
      say: X chắc_hẳn=must-deduction@past-deduction-with(chắc_hẳn) | S ai_đó=someone | V [ đã=PAST ] ăn=eat | O bánh=cake:bánh , | L2 vì=because | P2 khắp_nơi=everywhere | V2 có=exist | S2 vụn_bánh=crumb .
      also:
        - (X S) V O , L2 (P2 V2-S2)
        - (X S) V O , L2 S2 V2 P2
        - L2 (P2 V2-S2) , (X S) V O
        - (X S) V O , L2 S2 P2 ~V2
        - L2 S2 P2 , (X S) V O ~V2
        - chắc hẳn có ai đó đã ăn bánh, vì vụn bánh khắp nơi.
        - chắc hẳn đã có ai đó ăn bánh, vì vụn bánh khắp nơi.
        - chắc hẳn phải có ai đó đã ăn bánh, vì vụn bánh khắp nơi.
      not: chắc_hẳn ai_đó đã ăn > ai_đó đã ăn chắc_hẳn @adverb-before-verb / ai_đó phải đã ăn @word-for-this-sense(chắc_hẳn,phải) / chắc_hẳn ai_đó ăn đã @marker-before-verb(đã)
    deducing-the-past.2:
      say: S hộ_chiếu=passport [ của=of ] anh=you:anh>your | V không_thể=can:không_thể+not@past-deduction-with(không_thể) hết_hạn=expire [ được=can:được ] , | L2 vì=because | S2 [ anh=you:anh ] | X2 mới=just:mới>only | V2 gia_hạn=renew | T2 năm_ngoái=last-previous+year .
      also:
        - S V , L2 T2 S2 X2 V2
        - L2 (T2 S2-X2-V2) , S V
        - S V , L2 X2 T2 S2 V2
        - hộ chiếu của anh không thể hết hạn, vì mới được gia hạn năm ngoái.
        - hộ chiếu của anh không thể hết hạn, vì năm ngoái mới được gia hạn.
        - hộ chiếu của anh không thể hết hạn, vì anh mới được gia hạn năm ngoái.
    deducing-the-past.3:
      say: X có_lẽ=perhaps>may@possibility-with(có_lẽ) | S tôi=i | V [ đã=PAST ] để_lạc=misplace | O biên_lai=receipt | L2 trong_khi=while | V2 dọn_dẹp=tidy-verb | O2 văn_phòng=office .
      also:
        - S X V O L2 V2 O2
        - L2 V2 O2 , (X S) V O
        - X L2 V2 O2 , S V O
      not: đã để_lạc > để_lạc đã @marker-before-verb(đã) / đã sự để_lạc @word-not-needed(sự) / đã được để_lạc @word-not-needed(được)
    deducing-the-past.4:
      say: S [ các=PLURAL ] máy_sưởi=radiator | C lạnh_ngắt=cold:lạnh_ngắt , | L2 [ nên=so ] | X2 chắc_hẳn=must-deduction@past-deduction-with(chắc_hẳn) | S2 hệ_thống_sưởi=heating | V2 [ đã=PAST ] ngừng=stop:ngừng [ hoạt_động=work-function ] | T2 trong=in>during đêm=night .
      clauses: 2=main
      also:
        - S C , L2 (S2 X2 V2 T2 / (X2 T2) S2 V2)
        - S C , L2 (T2 S2 X2 V2 / X2 S2 T2 V2)
    deducing-the-past.5:
      say: X có_thể=may@possibility-with(có_thể) | S [ các=PLURAL ] nhà_leo_núi=mountaineer | V đã=PAST quay_lại=turn-back | M vì=because-of địa_hình=terrain khó_khăn=difficult:khó_khăn .
      also:
        - S X V M
        - M , (X S) V
        - X M , S V
        - (X S) M V
      not: đã quay_lại > quay_lại đã @marker-before-verb(đã) / đã sự quay_lại @word-not-needed(sự) / đã để quay_lại @word-not-needed(để)
    story.1:
      say: S Mia=mia | V thấy=see>find | O một=one bó=bouquet:bó hoa_violet=violet | P trước=in-front:trước>at cửa=door xưởng_thiết_kế=studio , | L2 nhưng=but | V2 không=not có=exist | S2 lời_nhắn=note nào=any:nào>none .
      clauses: 2=main
    story.2:
      say: X chắc_hẳn=must-deduction | S một=one anh_chàng=man:anh_chàng nhút_nhát=timid thầm_mến=admirer:thầm_mến chị=you:chị | V đã=PAST để_lại=leave-behind | O bó_hoa=bouquet>they | L2 rồi=then:rồi>and | V2 bỏ_chạy=run-away .
      clauses: 2=main
    story.3:
      say: L2 nếu=if | V2 đi_làm=go+work-noun>come | T2 đúng_giờ=on-time | L@correlative-opens-main(thì) thì=then:thì | S chị=i:chị | V đã=PAST biết=know | S3 đó=that>it | V3 là=be | C3 ai=who | X rồi=already .
      clauses: 3=O
    story.4:
      say: S họ=they | V đoán_già_đoán_non=speculate:đoán_già_đoán_non | T@duration-after-verb cả=whole:cả>all ngày=day , | L2 cho_đến_khi=until | S2 Omar=omar | V2 xộc_vào=rush-in | V2b@verbs-in-time-order tìm=look-for | O2 món=CLASSIFIER quà=gift tặng=give:tặng>for Sara=sara .
    story.5:
      say: X chắc_hẳn=must-deduction | S anh=i:anh | V đã=PAST để_quên=leave-behind:để_quên | O hoa=flower | P ở_đây=here | L2 trong_khi=while | V2 buộc=tie | O2 dây_giày=shoelace !
  questions:
    - Thật ra bó hoa là dành cho ai? | Sara. | Mia. | Nina.
    - Có lẽ Omar đã đặt bó hoa xuống để làm gì? | Để buộc dây giày. | Để nghe điện thoại. | Để tìm chìa khoá.

saying-it-briefly:
  title: Nói cho gọn
  patterns:
    act-after-act:
      name: Nối gọn hai việc kế tiếp nhau
      shape:
        - V xong O , S V
        - từng V , S V
      notes: after-with(xong) shared-subject no-linker-needed
    accompanying-circumstance:
      name: Thêm việc diễn ra cùng lúc
      shape:
        - S vừa V vừa V
        - S V , tay V O
      notes: accompanying-with(vừa) no-linker-needed
  sentences:
    act-after-act.1:
      say: V2 rà_soát=scrutinize | V2b@result-after-verb xong=finish:xong>scrutinize@after-with(xong) | O2 từng=every:từng trang=page hợp_đồng=contract , | S cô_Novak=ms-novak | T cuối_cùng=finally | V [ cũng=also ] ký=sign .
      also:
        - V2 (V2b O2) , (S T) V
        - S V2 (V2b O2) , T V
        - rà soát xong từng trang, cô Novak cuối cùng cũng ký hợp đồng.
        - rà soát xong từng trang, cuối cùng cô Novak cũng ký hợp đồng.
      notes: shared-subject
      not: rà_soát xong > xong rà_soát @result-after-verb / có rà_soát xong @word-not-needed(có) / rà_soát kết_thúc @word-for-this-sense(xong,kết_thúc)
    act-after-act.2:
      say: V2 lớn_lên=grow-up@shared-subject | P2 ở=at>in Canada=canada , | S tôi=i | V [ đã=PAST ] quen=accustomed | O [ với=with ] [ những=PLURAL ] mùa_đông=winter dài=long [ và=and ] lạnh=cold .
      also:
        - S V2 P2 , V O
        - lớn lên ở Canada, tôi đã quen với những mùa đông lạnh và dài.
        - đã lớn lên ở Canada, tôi quen với những mùa đông dài và lạnh.
    act-after-act.3:
      say: V2 sửa_sang=renovate | V2b@result-after-verb xong=finish:xong>renovate@after-with(xong) | O2 [ căn=CLASSIFIER ] bếp=kitchen , | S chúng_tôi=we | V không=not>none còn=remain:còn | O tiền=money | M [ để=so-that>for ] mua=buy đồ_nội_thất=furniture mới=new .
      also:
        - V2 O2 V2b , S V O M
        - S V2 (V2b O2) , V O M
      not: sửa_sang xong > xong sửa_sang @result-after-verb / bị sửa_sang xong @word-not-needed(bị) / sửa_sang kết_thúc @word-for-this-sense(xong,kết_thúc)
    act-after-act.4:
      say: V2 thu_thập=collect:thu_thập@shared-subject | O2 đủ=enough mẫu_vật=specimen , | S [ các=PLURAL ] nhà_nghiên_cứu=researcher | V trở_về=return | P phòng_thí_nghiệm=laboratory .
      also:
        - S V2 O2 , V P
        - thu thập đủ các mẫu vật, nhà nghiên cứu trở về phòng thí nghiệm.
        - có đủ mẫu vật, các nhà nghiên cứu trở về phòng thí nghiệm.
      not: thu_thập đủ mẫu_vật > đủ thu_thập mẫu_vật @word-before-word(thu_thập,đủ) / có thu_thập đủ mẫu_vật @word-not-needed(có) / bị thu_thập đủ mẫu_vật @word-not-needed(bị)
    act-after-act.5:
      say: V2 [ từng=once-formerly@experience-with(từng) ] bị=suffer:bị+PASSIVE lừa=cheat-swindle | T2 một_lần=once , | T giờ=now:giờ | S Tom=tom | C [ rất=very ] cảnh_giác=wary | M với=with [ những=PLURAL ] món_hàng=commodity>offer-noun rẻ=cheap bất_thường=unusually .
      also:
        - V2 T2 , S T C M
        - S V2 T2 , T C M
        - từng một lần bị lừa, giờ Tom rất cảnh giác với những món hàng rẻ bất thường.
        - từng một lần bị lừa, Tom giờ rất cảnh giác với những món hàng rẻ bất thường.
        - từng bị lừa một lần, Tom rất cảnh giác với những món hàng rẻ bất thường.
    accompanying-circumstance.1:
      say: S Leo=leo | V chạy=run | P dọc_theo=along sân_ga=platform , | S2 một=one tay=hand@no-linker-needed | V2 nắm_chặt=clutch | O2 [ tấm=CLASSIFIER ] vé=ticket .
      also:
        - S2 V2 O2 , S V P
        - S S2 V2 O2 , V P
        - Leo chạy dọc theo sân ga, tay nắm chặt một tấm vé.
        - Leo chạy dọc theo sân ga, tay nắm chặt tấm vé.
        - tay nắm chặt tấm vé, Leo chạy dọc theo sân ga.
        - Leo tay nắm chặt tấm vé, chạy dọc theo sân ga.
      not: một tay nắm_chặt tấm vé > một tay tấm vé nắm_chặt @object-after-verb / một tay là nắm_chặt tấm vé @word-not-needed(là) / một tay sự nắm_chặt tấm vé @word-not-needed(sự)
    accompanying-circumstance.2:
      say: S chúng_tôi=we | V đợi=wait | O [ chuyến=CLASSIFIER ] xe_buýt=bus cuối_cùng=last , | S2 [ những=PLURAL ] ngón_tay=finger@no-linker-needed | C2 tê_cóng=numb | M2 vì=because-of lạnh=cold>cold-noun .
      also:
        - S2 C2 M2 , S V O
        - S V O , (M2 S2) C2
        - V O , S2 S C2 M2
    accompanying-circumstance.3:
      say: S hai=two [ người=CLASSIFIER ] bạn=friend cao_tuổi=elderly | V ngồi=sit | P trong=in vườn=garden , | V2 ôn_lại=reminisce@shared-subject | O2 [ chuyện=story:chuyện ] thời_trẻ=youth .
      also:
        - V P , S V2 O2
        - P , S V V2 O2
        - S V V2 O2 P
        - S P V V2 O2
      not: ôn_lại chuyện thời_trẻ > sự ôn_lại chuyện thời_trẻ @word-not-needed(sự) / với ôn_lại chuyện thời_trẻ @word-not-needed(với) / ôn_lại thời_trẻ chuyện @word-before-word(chuyện,thời_trẻ)
    accompanying-circumstance.4:
      say: S tôi=i | V không_thể=can:không_thể+not tập_trung=concentrate | O [ vào=into>on ] công_việc=work-noun | L2 khi=when-link>with@accompanying-with(khi) | S2 ô_tô=car | V2 [ cứ=DURATIVE ] bấm_còi=honk | P2 ngoài=outside-of:ngoài cửa_sổ=window .
      also:
        - S V O L2 (S2 P2) V2
        - L2 (S2 V2 P2 / (S2 P2) V2) , S V O
        - (S2 V2 P2 / (S2 P2) V2) , S V O ~L2
    accompanying-circumstance.5:
      say: S hành_khách=passenger | V vừa=while:vừa@accompanying-with(vừa) rời=leave | O [ con=CLASSIFIER ] tàu=train:tàu ngột_ngạt=stuffy | V2 vừa=while:vừa càu_nhàu=grumble | O2 về=about sự_chậm_trễ=delay kéo_dài=long:kéo_dài .
      clauses: 2=main
      also:
        - S V2 O2 V O
        - V O , S V2 O2
        - hành khách rời con tàu ngột ngạt, càu nhàu về sự chậm trễ kéo dài.
        - rời con tàu ngột ngạt, hành khách càu nhàu về sự chậm trễ kéo dài.
      not: vừa càu_nhàu > càu_nhàu vừa @word-before-word(vừa,càu_nhàu) / với càu_nhàu / lẫn càu_nhàu @fixed-pair(vừa,vừa)
    story.1:
      say: V2 đóng_cửa=close:đóng_cửa | O2 nhà_hàng=restaurant | V2b@result-after-verb xong=finish:xong>close , | S Tom=tom | V nghe_thấy=hear | S3 có_gì_đó=something:có_gì_đó | V3 sột_soạt=rustle | P3 giữa=between>among mấy=a-few:mấy cái=CLASSIFIER hộp=box .
      clauses: 3=O
    story.2:
      say: S anh=he:anh | V rón_rén=creep đi=go | P về_phía=toward tiếng_động=noise , | S2 tim=heart | V2 đập_thình_thịch=pound-beat , | S3 tay=hand | V3 cầm=hold | O3 chảo=frying-pan .
    story.3:
      say: M thay_vì=instead-of kẻ_trộm=thief , | S anh=he:anh | V thấy=see>find | O một=one chú=CLASSIFIER mèo_con=kitten đi_lạc=stray:đi_lạc | V2 đang=PROGRESSIVE gặm=gnaw | O2 miếng=piece bánh_mì=bread .
      clauses: 2=in-O
    story.4:
      say: V2 ăn=eat xong=finish:xong | O2 con=CLASSIFIER cá=fish ngon=delicious>good nhất=most của=of Tom=tom , | S vị=CLASSIFIER khách=guest nhỏ=small | V ngủ_thiếp_đi=fall-asleep | P trong=in chiếc=CLASSIFIER mũ=hat của=of anh=he:anh>his .
    story.5:
      say: T bây_giờ=now , | Tb tối=evening:tối nào=any:nào>every | S kẻ_sành_ăn=gourmet:kẻ_sành_ăn bé_xíu=tiny ấy=that:ấy | X cũng=also | V dùng_bữa=dine | P ở_đó=there | L2 và=and | T2 chưa=yet>never bao_giờ=ever:bao_giờ | V2 trả=pay | O2 tiền=money>bill .
      clauses: 2=main
  questions:
    - Tiếng động do đâu mà có? | Một chú mèo con. | Một kẻ trộm. | Một con nhím.
    - Vị khách ngủ thiếp đi ở đâu? | Trong mũ của Tom. | Trong một cái hộp. | Trong chảo.

reports:
  title: Báo cáo
  patterns:
    naming-an-action:
      name: Biến hành động thành danh từ
      shape:
        - việc V O V O
        - sự V V O
      notes: action-as-noun-with(việc) action-as-noun-with(sự)
      forms:
        - trùng tu → việc trùng tu
        - hợp tác → sự hợp tác
    formal-links:
      name: Nối ý theo lối trang trọng
      shape:
        - do … , S V
        - theo … , S V
        - xét về … , S V
      notes: formal-link-with(do) formal-link-with(xét_về)
  sentences:
    naming-an-action.1:
      say: S [ việc=NOMINALIZER@action-as-noun-with(việc) ] trùng_tu=restoration:trùng_tu [ cây=CLASSIFIER ] cầu=bridge cũ=old | V [ sẽ=FUTURE ] mất=take-time | T@duration-after-verb ít_nhất=at-least hai=two năm=year .
      also:
        - việc trùng tu cây cầu cũ ít nhất sẽ mất hai năm.
        - sẽ mất ít nhất hai năm trùng tu cây cầu cũ.
      not: việc trùng_tu > trùng_tu việc @word-before-word(việc,trùng_tu) / điều trùng_tu / nỗi trùng_tu @action-as-noun-with(việc)
    naming-an-action.2:
      say: S [ việc=NOMINALIZER@action-as-noun-with(việc) ] phá_dỡ=demolish>demolition nhà_hát=theater | V [ đã=PAST ] làm_dấy_lên=provoke | O [ một=one ] làn_sóng=wave khiếu_nại=complaint từ=from người_dân=resident địa_phương=local .
      also: việc phá dỡ nhà hát đã làm dấy lên một làn sóng người dân địa phương khiếu nại.
      not: việc phá_dỡ > phá_dỡ việc @word-before-word(việc,phá_dỡ) / niềm phá_dỡ / điều phá_dỡ @action-as-noun-with(việc)
    naming-an-action.3:
      say: S [ việc=NOMINALIZER@action-as-noun-with(việc) ] kiểm_tra=check>inspection thiết_bị=equipment định_kỳ=regular | V [ giúp=help ] giảm=reduce | M đáng_kể=substantially | O khả_năng=likelihood [ xảy_ra=happen ] tai_nạn=accident .
      also:
        - S V O M
        - việc kiểm tra định kỳ thiết bị giúp giảm đáng kể khả năng xảy ra tai nạn.
        - việc định kỳ kiểm tra thiết bị giúp giảm đáng kể khả năng xảy ra tai nạn.
        - việc kiểm tra thiết bị định kỳ giúp giảm đáng kể khả năng tai nạn xảy ra.
        - việc kiểm tra định kỳ thiết bị giúp giảm khả năng xảy ra tai nạn đáng kể.
    naming-an-action.4:
      say: S sự=NOMINALIZER@action-as-noun-with(sự) hợp_tác=cooperate>collaboration của=of chúng_tôi=we>our với=with trường_đại_học=university | V [ đã=PAST ] dẫn_đến=lead-to | O việc=NOMINALIZER phát_hiện=discover>discovery [ một=one ] loài=species mới=new .
      also:
        - việc hợp tác của chúng tôi với trường đại học đã dẫn đến sự phát hiện một loài mới.
        - việc chúng tôi hợp tác với trường đại học đã dẫn đến sự phát hiện một loài mới.
        - sự hợp tác với trường đại học của chúng tôi đã dẫn đến việc phát hiện một loài mới.
        - sự hợp tác của chúng tôi với trường đại học đã dẫn đến phát hiện một loài mới.
        - việc hợp tác của chúng tôi với trường đại học đã dẫn đến phát hiện một loài mới.
        - việc chúng tôi hợp tác với trường đại học đã dẫn đến phát hiện một loài mới.
        - hợp tác của chúng tôi với trường đại học đã dẫn đến việc phát hiện một loài mới.
        - sự hợp tác của chúng tôi với một trường đại học đã dẫn đến việc phát hiện loài mới.
    naming-an-action.5:
      say: S [ việc=NOMINALIZER@action-as-noun-with(việc) ] tạm_ngừng=suspension:tạm_ngừng tuyến=service-transport phà=ferry | V [ đã=PAST ] khiến=leave-in-state | O vài=a-few [ ngôi=CLASSIFIER ] làng=village | C bị=suffer:bị+PASSIVE cô_lập=isolated | M hoàn_toàn=completely .
      also:
        - S V O M C
        - việc tuyến phà tạm ngừng đã khiến vài ngôi làng bị cô lập hoàn toàn.
        - việc tuyến phà tạm ngừng đã khiến vài ngôi làng hoàn toàn bị cô lập.
        - việc tạm ngừng tuyến phà đã khiến vài ngôi làng cô lập hoàn toàn.
        - việc tạm ngừng tuyến phà đã khiến vài ngôi làng hoàn toàn cô lập.
        - việc tuyến phà bị tạm ngừng đã khiến vài ngôi làng hoàn toàn cô lập.
        - việc tuyến phà bị tạm ngừng đã khiến vài ngôi làng cô lập hoàn toàn.
      not: việc tạm_ngừng > tạm_ngừng việc @word-before-word(việc,tạm_ngừng) / nỗi tạm_ngừng / thứ tạm_ngừng @action-as-noun-with(việc)
    formal-links.1:
      say: M do=owing-to>in-view-of@formal-link-with(do) kết_cấu=structural [ bị=suffer:bị ] hư_hỏng=damage , | S thư_viện=library | V [ sẽ=FUTURE ] [ tiếp_tục=continue>remain ] đóng_cửa=closed | T@duration-after-verb vô_thời_hạn=indefinitely .
      also:
        - S V T M
        - do bị hư hỏng kết cấu, thư viện sẽ tiếp tục đóng cửa vô thời hạn.
        - thư viện sẽ tiếp tục đóng cửa vô thời hạn do bị hư hỏng kết cấu.
        - S , M , V T
        - do kết cấu hư hỏng, thư viện sẽ tiếp tục bị đóng cửa vô thời hạn.
        - do hư hỏng kết cấu, thư viện sẽ tiếp tục bị đóng cửa vô thời hạn.
        - do kết cấu bị hư hỏng, thư viện sẽ tiếp tục được đóng cửa vô thời hạn.
        - do hư hỏng của kết cấu, thư viện sẽ tiếp tục đóng cửa vô thời hạn.
        - thư viện sẽ tiếp tục bị đóng cửa vô thời hạn do kết cấu hư hỏng.
        - thư viện sẽ tiếp tục bị đóng cửa vô thời hạn do hư hỏng kết cấu.
        - thư viện sẽ tiếp tục được đóng cửa vô thời hạn do kết cấu bị hư hỏng.
      not: do kết_cấu bị hư_hỏng > kết_cấu bị hư_hỏng do @word-before-word(do,kết_cấu) / do của kết_cấu bị hư_hỏng @word-not-needed(của) / do kết_cấu được hư_hỏng @word-for-this-sense(bị,được)
    formal-links.2:
      say: S tôi=i | V viết=write [ thư=letter này=this ] | M liên_quan_đến=with-regard-to@formal-link-with(liên_quan_đến) hoá_đơn=invoice | L2 [ mà=RELATIVE ] | S2 anh=you:anh | V2 [ đã=PAST ] gửi=send | T2 tuần=week trước=last-previous .
      clauses: 2=in-M
      also:
        - S V M (L2 T2) S2 V2
        - tôi viết thư liên quan đến hoá đơn mà anh đã gửi tuần trước.
        - tôi viết thư liên quan đến hoá đơn mà tuần trước anh đã gửi.
    formal-links.3:
      say: M do=owing-to@formal-link-with(do) sự_cố=malfunction kỹ_thuật=technical , | S chúng_tôi=we | V [ đã=PAST ] phải=must hoãn=postpone | O lịch_hẹn=appointment của=of ông=you:ông>your .
      also:
        - S V O M
        - S , M , V O
      not: do sự_cố kỹ_thuật > sự_cố kỹ_thuật do @word-before-noun(do) / nhờ sự_cố kỹ_thuật @word-for-this-sense(do,nhờ) / do đến sự_cố kỹ_thuật @word-not-needed(đến)
    formal-links.4:
      say: M theo=in-accordance-with@formal-link-with(theo) quy_định=rule mới=new , | S tất_cả=all người_nộp_đơn=applicant | X [ đều=all:đều ] | V phải=must đáp_ứng=meet-satisfy | O [ các=PLURAL ] tiêu_chí=criterion giống_nhau=same .
      also:
        - S X V O M
        - theo các quy định mới, tất cả người nộp đơn đều phải đáp ứng tiêu chí giống nhau.
        - S , M , X V O
        - tất cả người nộp đơn đều phải đáp ứng tiêu chí giống nhau theo các quy định mới.
    formal-links.5:
      say: M xét_về=in-terms-of@formal-link-with(xét_về) chi_phí=cost-noun , | S sự_khác_biệt=difference giữa=between hai=two phương_án=option | V [ là=be ] | C không_đáng_kể=negligible .
      also:
        - S V C M
        - S , M , V C
        - sự khác biệt xét về chi phí giữa hai phương án là không đáng kể.
        - xét về chi phí, sự khác biệt của hai phương án là không đáng kể.
      not: xét_về chi_phí > chi_phí xét_về @word-before-noun(xét_về) / xét_về của chi_phí @word-not-needed(của) / xét_về rằng chi_phí @word-not-needed(rằng)
    story.1:
      say: S báo_cáo=report của=of Nina=nina | V cho_thấy=show:cho_thấy | S2 việc=NOMINALIZER loại_bỏ=remove>removal cây_cỏ=vegetation mọc_hoang=wild:mọc_hoang | C2 có_hại=detrimental | E2 cho=for loài=species ong=bee trong=in thị_trấn=town .
      clauses: 2=O
    story.2:
      say: M căn_cứ_vào=in-view-of những=PLURAL kết_quả=result này=this , | S tôi=i | V kiến_nghị=recommend:kiến_nghị | Vb tạo=create | O một=one đồng_cỏ=meadow | L2 nơi=where-link>where | S2 hoa_dại=wildflower | V2 có_thể=can sinh_sôi=flourish .
      clauses: 2=in-O
    story.3:
      say: M do=owing-to hạn_chế=constraint về=about tài_chính=financial , | S thị_trấn=town | X chỉ=only | V có_thể=can trao=offer:trao | O giải_thưởng=prize | R cho=for khu=CLASSIFIER vườn=garden có=have nhiều=many ong=bee nhất=most .
    story.4:
      say: L2 sau_khi=after:sau_khi | V2 kiểm_tra=check>inspection | O2 bốn_mươi=forty khu=CLASSIFIER vườn=garden | M2 một_cách=ADVERBIAL@adverb-with(một_cách) bài_bản=methodical , | S ban_giám_khảo=judge-contest:ban_giám_khảo | V công_bố=announce:công_bố | O quyết_định=decision .
    story.5:
      say: S người_thắng_cuộc=winner | V là=be | C Omar=omar , | L2 người=person+RELATIVE | X2 chỉ_đơn_giản_là=simply:chỉ_đơn_giản_là | V2 quên=forget | V2b cắt=cut | O2 cỏ=grass | T2 từ=since tháng_Tư=april .
      clauses: 2=in-C
  questions:
    - Vì sao thị trấn không tạo đồng cỏ? | Vì thiếu tiền. | Vì thiếu đất. | Vì nghi ngờ bản báo cáo.
    - Vì sao Omar thắng cuộc? | Vì anh không cắt cỏ. | Vì anh trồng hoa hồng. | Vì anh mua ong về nuôi.

careful-claims:
  title: Nhận định thận trọng
  patterns:
    tendencies-and-appearances:
      name: Nói về xu hướng và ấn tượng
      shape:
        - S có xu hướng V O
        - S dường như V O
      notes: tendency-with(có_xu_hướng) seeming-with(dường_như)
    partial-denial:
      name: Phủ định một phần
      shape:
        - S chưa chắc đã C
        - không phải lúc nào S cũng V
      notes: partial-denial-with(chưa_chắc) partial-denial-with(không_phải)
  sentences:
    tendencies-and-appearances.1:
      say: S [ những=PLURAL ] người=people:người làm=do>with công_việc=job ít_vận_động=sedentary | V có_xu_hướng=tend@tendency-with(có_xu_hướng) | Vb [ bị=suffer:bị ] | O đau=pain:đau lưng=back-body và=and mệt_mỏi=fatigue .
      also:
        - những người làm công việc ít vận động có xu hướng bị mệt mỏi và đau lưng.
        - những người làm công việc ít vận động có xu hướng mệt mỏi và bị đau lưng.
        - người làm những công việc ít vận động có xu hướng bị đau lưng và mệt mỏi.
        - người làm những công việc ít vận động có xu hướng bị mệt mỏi và đau lưng.
        - người làm những công việc ít vận động có xu hướng mệt mỏi và bị đau lưng.
      not: có_xu_hướng bị > bị có_xu_hướng @word-before-word(có_xu_hướng,bị) / có_xu_hướng để bị @plain-verb-with(có_xu_hướng) / có_xu_hướng được @word-for-this-sense(bị,được)
    tendencies-and-appearances.2:
      say: S [ loại=kind ] thuốc=medicine mới=new | X dường_như=seem:dường_như@seeming-with(dường_như) | V làm_dịu=alleviate | O cơn_đau=pain | L2 mà_không=without | V2 gây_ra=cause | O2 tác_dụng_phụ=side-effect nghiêm_trọng=serious .
      also:
        - X S V O L2 V2 O2
        - loại thuốc mới dường như làm dịu cơn đau mà không xuất hiện tác dụng phụ nghiêm trọng.
        - dường như loại thuốc mới làm dịu cơn đau mà không xuất hiện tác dụng phụ nghiêm trọng.
      not: dường_như làm_dịu > làm_dịu dường_như @adverb-before-verb / xuất_hiện làm_dịu @word-for-this-sense(dường_như,xuất_hiện) / dường_như sự làm_dịu @word-not-needed(sự)
    tendencies-and-appearances.3:
      say: S tôi=i | V có_xu_hướng=tend@tendency-with(có_xu_hướng) | Vb tin=trust | O [ vào=into ] trực_giác=intuition | L2 khi=when-link | V2 [ phải=must ] quyết_định=decide | M2 nhanh=quickly .
      also:
        - L2 V2 M2 , S V Vb O
        - S , L2 V2 M2 , V Vb O
      not: có_xu_hướng tin > tin có_xu_hướng @word-before-word(có_xu_hướng,tin) / có_xu_hướng để tin / có_xu_hướng của tin @plain-verb-with(có_xu_hướng)
    tendencies-and-appearances.4:
      say: S [ bức=CLASSIFIER ] tranh=painting này=this | X dường_như=seem:dường_như@seeming-with(dường_như) | V khắc_hoạ=portray | O [ một=one ] gia_đình=family nông_dân=peasant | V2 trở_về=return | P2 từ=from cánh_đồng=field .
      clauses: 2=in-O
      also: (S X) V O (V2 P2)
    tendencies-and-appearances.5:
      say: S sinh_viên=student | X dễ=easy>likely@tendency-with(dễ) | V mơ_màng=daydream | M [ hơn=more ] | L2 khi=when-link | S2 bài_học=lesson | C2 dài=long và=and đơn_điệu=monotonous .
      also:
        - L2 S2 C2 , S X V M
        - sinh viên dễ mơ màng hơn khi bài học đơn điệu và dài.
        - khi bài học đơn điệu và dài, sinh viên dễ mơ màng hơn.
    partial-denial.1:
      say: S vật_liệu=material đắt=expensive | X chưa_chắc=not+necessarily@partial-denial-with(chưa_chắc) | C [ đã=EMPHASIS ] bền=durable | M hơn=than vật_liệu=material rẻ=cheap .
      also: X S C M
      not: chưa_chắc đã bền > đã bền chưa_chắc @adverb-before-verb / không chưa_chắc bền @single-negative(chưa_chắc) / chưa_chắc đã rất bền @word-not-needed(rất)
    partial-denial.2:
      say: X@negation-first không_phải=not:không_phải@partial-denial-with(không_phải) là=that-clause:là | S tôi=i | C hoài_nghi=cynical , | S2 [ tôi=i ] | X2 chỉ=simply | V2 cần=need | O2 bằng_chứng=evidence đáng_tin=credible .
      clauses: 2=main
      also:
        - S X C , S2 X2 V2 O2
        - S2 X2 V2 O2 , X S C
        - không phải tôi hoài nghi, chỉ là tôi cần bằng chứng đáng tin.
        - không phải tôi hoài nghi, tôi chỉ là cần bằng chứng đáng tin.
        - không phải tôi hoài nghi, tôi chỉ cần bằng chứng đáng tin.
        - tôi không phải hoài nghi, tôi chỉ cần bằng chứng đáng tin.
    partial-denial.3:
      say: X@negation-first không_phải=not:không_phải@partial-denial-with(không_phải) | S mọi_việc=everything:mọi_việc | L2 [ mà=RELATIVE ] | S2 [ một=one ] công_ty=company | V2 có_thể=can làm=do | M2 [ một_cách=ADVERBIAL ] hợp_pháp=legally | Xb đều=all:đều@sums-up-before-verb(đều) | C hợp_đạo_đức=ethical .
      clauses: 2=in-S
      also:
        - không phải mọi việc hợp pháp mà một công ty có thể làm đều hợp đạo đức.
        - S L2 S2 V2 M2 X Xb C
      not: không_phải > không @word-for-this-sense(không_phải,không) / đừng / không_có @partial-denial-with(không_phải)
    partial-denial.4:
      say: S chúng_tôi=we | X@negation-before-verb chưa=not+yet hoàn_toàn=entirely@partial-denial-with(chưa_hoàn_toàn) | V tin=believe>convinced | L2 [ rằng=that-clause ] | S2 ưu_điểm=advantage | V2 lớn_hơn=outweigh | O2 nhược_điểm=drawback .
      clauses: 2=O
      also: chúng tôi chưa tin hoàn toàn rằng ưu điểm lớn hơn nhược điểm.
    partial-denial.5:
      say: S [ những=PLURAL ] chuyên_gia=expert uyên_bác=knowledgeable nhất=most | X@negation-before-denied không_phải=not:không_phải@partial-denial-with(không_phải) | T lúc_nào=always:lúc_nào@fixed-pair(lúc_nào,cũng) | V cũng=also là=be | C giáo_viên=teacher giỏi=good:giỏi nhất=most .
      also:
        - X (T S) V C
        - chuyên gia uyên bác nhất không phải lúc nào cũng là những giáo viên giỏi nhất.
        - không phải lúc nào chuyên gia uyên bác nhất cũng là những giáo viên giỏi nhất.
      not: không_phải lúc_nào cũng > không lúc_nào cũng @word-for-this-sense(không_phải,không) / không_phải lúc_nào @fixed-pair(lúc_nào,cũng) / không_phải cũng lúc_nào @word-before-word(lúc_nào,cũng)
    story.1:
      say: M lòng=heart:lòng>feel thấp_thỏm=apprehensive , | S Leo=leo | V xin=ask-for>ask-request | R Sara=sara | Vb cho=give | O ý_kiến=opinion thẳng_thắn=candid về=about chương=chapter đầu_tiên=first trong=in cuốn=CLASSIFIER tiểu_thuyết=novel của=of mình=self>his .
    story.2:
      say: X@negation-first không_phải=not:không_phải là=that-clause:là | S chương=chapter này=this | C dở=bad:dở , | L2 nhưng=but | S2 nữ_chính=heroine của=of em=you:em>your | V2 hay=tend:hay mỉa_mai=sarcastic | M2 kinh_khủng=terribly .
      clauses: 2=main
    story.3:
      say: S đó=that | X chưa_chắc=not+necessarily | V đã=EMPHASIS là=be | C khuyết_điểm=flaw , | L2 vì=because | S2 cô_ấy=she | X2 còn=also:còn | V2 cứu=save | O2 người=person>life | T2 mỗi=every ngày=day .
    story.4:
      say: S Sara=sara | V đọc=read tiếp=continue:tiếp | L2 và=and | V2 phát_hiện=discover | S3 nữ_chính=heroine | V3 có=have | O3 một=one ông=CLASSIFIER chồng=husband đãng_trí=forgetful chơi=play-music>with ghi_ta=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X nghĩ_lại=on-reflection thì=TOPIC | S cô_ấy=she | Xb có_vẻ=seem | V là=be | C một=one phụ_nữ=woman rất=very tinh_ý=perceptive với=with lòng_kiên_nhẫn=patience vô_bờ=immense .
  questions:
    - Lúc đầu Sara chê điều gì? | Thói mỉa mai của nữ chính. | Mạch truyện chậm. | Những đoạn miêu tả dài dòng.
    - Vì sao Sara đổi ý? | Vì cô nhận ra chính mình. | Vì Leo viết lại chương đó. | Vì Omar khen cuốn sách.

negotiating:
  title: Thương lượng
  patterns:
    setting-terms:
      name: Đặt điều kiện cho thoả thuận
      shape:
        - S V O với điều kiện S V
        - S V O , miễn là S V
      notes: provided-with(với_điều_kiện) provided-with(miễn_là)
    taking-precautions:
      name: Đề phòng bất trắc
      shape:
        - S V O phòng khi S V
        - S phải V , nếu không S sẽ V
        - S V kẻo V
      notes: in-case-with(phòng_khi) otherwise-with(nếu_không) otherwise-with(kẻo)
  sentences:
    setting-terms.1:
      say: S chúng_tôi=we | V [ sẽ=FUTURE ] ký=sign | O hợp_đồng=contract | L2 với_điều_kiện=on-condition-that@provided-with(với_điều_kiện) [ là=that-clause:là ] | S2 anh=you:anh | V2 sửa=repair | O2 đường_ống_nước=plumbing .
      also: L2 S2 V2 O2 , S V O
      not: với_điều_kiện là anh sửa > anh sửa với_điều_kiện là @linker-first / trên điều_kiện là anh sửa @fixed-expression(với_điều_kiện) / với_điều_kiện là sửa anh @subject-before-verb
    setting-terms.2:
      say: S tớ=i:tớ | V [ sẽ=FUTURE ] đổi=swap | O ca=shift | M với=with cậu=you:cậu , | L2 miễn_là=provided-that@provided-with(miễn_là) | S2 [ cậu=you:cậu ] | V2 báo=tell:báo | T2 trước=beforehand | R2 cho=to:cho quản_lý=manager .
      also:
        - tớ sẽ đổi ca cho cậu, miễn là cậu báo trước với quản lý.
        - tớ sẽ đổi ca cho cậu, miễn là cậu báo với quản lý trước.
        - tớ sẽ đổi ca với cậu, miễn là cậu báo quản lý trước.
        - S V O M , L2 S2 V2 R2 T2
        - L2 S2 V2 (T2 R2) , S V O M
        - tớ sẽ đổi ca với cậu, miễn là cậu báo trước quản lý.
        - miễn là cậu báo quản lý trước, tớ sẽ đổi ca với cậu.
        - miễn là cậu báo trước với quản lý, tớ sẽ đổi ca cho cậu.
    setting-terms.3:
      say: S khách_tham_quan=visitor:khách_tham_quan | V được_phép=may-allowed vào=enter | P phòng_thí_nghiệm=laboratory | L2 với_điều_kiện=on-condition-that@provided-with(với_điều_kiện) | V2 [ phải=must ] tuân_thủ=comply | O2 [ các=PLURAL ] quy_định=rule an_toàn=safety .
      also:
        - L2 V2 O2 , S V P
        - các khách tham quan được phép vào phòng thí nghiệm với điều kiện phải tuân thủ quy định an toàn.
        - với điều kiện phải tuân thủ quy định an toàn, các khách tham quan được phép vào phòng thí nghiệm.
      not: với_điều_kiện phải tuân_thủ > phải với_điều_kiện tuân_thủ @linker-first / với_điều_kiện của tuân_thủ @word-not-needed(của) / với_điều_kiện tuân_thủ phải @word-before-word(phải,tuân_thủ)
    setting-terms.4:
      say: S bà_ấy=she:bà_ấy | V [ đã=PAST ] di_tặng=bequeath | O [ ngôi=CLASSIFIER ] nhà=house | R cho=to:cho thị_trấn=town | L2 với_điều_kiện=on-condition-that@provided-with(với_điều_kiện) | S2 [ nó=it ] | V2 [ phải=must ] trở_thành=become | C2 thư_viện=library .
      also:
        - S V R O L2 S2 V2 C2
        - L2 S2 V2 C2 , S V (O R)
        - bà ấy đã di tặng thị trấn ngôi nhà với điều kiện nó phải trở thành thư viện.
    setting-terms.5:
      say: S ngân_hàng=bank | V sẽ=FUTURE cấp_vốn=finance-verb | O [ cho=for ] dự_án=project , | L2 miễn_là=provided-that@provided-with(miễn_là) | S2 có=exist [ một=one ] kỹ_sư=engineer giàu_kinh_nghiệm=experienced | V2 giám_sát=oversee .
      also:
        - L2 S2 V2 , S V O
        - ngân hàng sẽ cấp vốn, miễn là có một kỹ sư giàu kinh nghiệm giám sát dự án.
        - miễn là có một kỹ sư giàu kinh nghiệm giám sát dự án, ngân hàng sẽ cấp vốn.
        - ngân hàng sẽ cấp vốn, miễn là dự án có một kỹ sư giàu kinh nghiệm giám sát.
        - ngân hàng sẽ cấp vốn cho dự án, miễn là một kỹ sư giàu kinh nghiệm giám sát.
        - miễn là một kỹ sư giàu kinh nghiệm giám sát, ngân hàng sẽ cấp vốn cho dự án.
      not: miễn_là > cung_cấp rằng @word-for-this-sense(miễn_là,cung_cấp) / miễn_là của @word-not-needed(của) / rằng miễn_là @word-not-needed(rằng)
    taking-precautions.1:
      say: S [ cháu=you:cháu ] | V [ hãy=IMPERATIVE ] giữ=keep | O [ một=one ] bản_sao=copy thoả_thuận=agreement | L2 phòng_khi=in-case@in-case-with(phòng_khi) | S2 nhà_thầu=contractor | V2 đổi_ý=change-mind .
      also:
        - L2 S2 V2 , S V O
        - phòng khi nhà thầu đổi ý thì cháu hãy giữ một bản sao thoả thuận.
      not: phòng_khi nhà_thầu đổi_ý > nhà_thầu đổi_ý phòng_khi @linker-first / phòng_khi thì nhà_thầu đổi_ý @word-not-needed(thì) / phòng_khi nhà_thầu là đổi_ý @word-not-needed(là)
    taking-precautions.2:
      say: S chúng_mình=we:chúng_mình | V phải=must xác_nhận=confirm | O đặt_chỗ=booking | T [ trong=in ] hôm_nay=today , | L2 nếu_không=otherwise@otherwise-with(nếu_không) [ thì=then:thì ] | V2 [ sẽ=FUTURE ] mất=forfeit | O2 tiền_cọc=deposit .
      clauses: 2=main
      also:
        - (S T) V O , L2 V2 O2
        - (T V-O) , L2 S V2 O2
      not: nếu_không thì sẽ mất > thì nếu_không sẽ mất @word-before-word(nếu_không,thì) / sẽ mất nếu_không @linker-between-clauses / khác thì sẽ mất @otherwise-with(nếu_không)
    taking-precautions.3:
      say: S tôi=i | V [ đã=PAST ] mang_theo=bring:mang_theo | O vài=a-few mẫu=sample | L2 phòng_khi=in-case@in-case-with(phòng_khi) | S2 khách_hàng=client | V2 muốn=want | V2b so_sánh=compare | O2 màu_sắc=color .
      also: L2 S2 V2 V2b O2 , S V O
    taking-precautions.4:
      say: P ở=at chợ=market này=this | S em=you:em | V phải=must mặc_cả=haggle , | L2 nếu_không=otherwise@otherwise-with(nếu_không) | S2 [ em=you:em ] | V2 sẽ=FUTURE [ phải=must ] trả=pay | M2 gấp_đôi=twice:gấp_đôi .
      clauses: 2=main
      also:
        - S (V P) , L2 S2 V2 M2
        - (P V / V P) , L2 S V2 M2
        - ở chợ này em phải mặc cả, nếu không em phải trả gấp đôi.
        - em phải mặc cả ở chợ này, nếu không em phải trả gấp đôi.
    taking-precautions.5:
      say: X xin=please:xin | S [ các_anh_chị=you-plural:các_anh_chị>your ] | V nêu=formulate:nêu | M rõ=clearly | O yêu_cầu=requirement , | L2 kẻo=otherwise:kẻo@otherwise-with(kẻo) | V2 [ xảy_ra=happen>exist ] | S2 hiểu_lầm=misunderstanding | T2 [ ngay=immediately ] từ=from đầu=outset:đầu .
      clauses: 2=main
      also:
        - X S V M O , L2 (S2 V2 T2 / T2 V2 S2)
        - X S V M O T2 , L2 V2 S2
        - X S V O M , L2 (V2 S2 T2 / S2 V2 T2 / T2 V2 S2)
        - X S T2 V M O , L2 V2 S2
        - S V M O , L2 V2 S2 T2 ~X
      not: kẻo xảy_ra hiểu_lầm > xảy_ra hiểu_lầm kẻo / xảy_ra kẻo hiểu_lầm @linker-between-clauses / kẻo đừng xảy_ra hiểu_lầm @word-not-needed(đừng)
    story.1:
      say: S Mia=mia | V muốn=want | Vb thuê=rent-verb | O gian=CLASSIFIER xưởng=workshop trống=empty của=of ông_Silva=mr-silva | L2 nhưng=but | V2 sợ=fear-verb | S3 giá=price | C3 sẽ=FUTURE quá_đắt=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S cô=she:cô | V chuẩn_bị=prepare | O cả=even:cả một=one bài_phát_biểu=speech công_phu=elaborate:công_phu | L2 phòng_khi=in-case | V2 phải=must mặc_cả=haggle | M2 với=with ông=he:ông .
    story.3:
      say: S cháu=you:cháu | V được=may-allowed:được dùng=use | M miễn_phí=for-free , | L2 với_điều_kiện=on-condition-that | T2 Chủ_nhật=sunday nào=any:nào | X2 cũng=also | V2 uống=drink | O2 trà=tea | M2 với=with ông=i:ông .
    story.4:
      say: S ông=you:ông | V phải=must để=let:để | R cháu=i:cháu | Vb mang=bring | O bánh=cake:bánh | Vc sang=DIRECTIONAL>bring , | L2 nếu_không=otherwise | S2 cháu=i:cháu | V2 không_thể=can:không_thể+not nhận=accept:nhận | O2 lời_đề_nghị=offer-noun của=of ông=you:ông>your .
      clauses: 2=main
    story.5:
      say: S buổi=CLASSIFIER trà=tea Chủ_nhật=sunday của=of họ=they>their | V trở_thành=become | C cuộc_hẹn=appointment:cuộc_hẹn duy_nhất=only-adj | L2 mà=RELATIVE | S2 Mia=mia | T2 không_bao_giờ=never | V2 đến=arrive>be | C2 muộn=late .
      clauses: 2=in-C
  questions:
    - Đổi lại, ông Silva muốn gì? | Có người bầu bạn vào Chủ nhật. | Có người giúp làm vườn. | Một ít tiền thuê.
    - Mia nhất quyết đòi làm gì? | Mang bánh sang. | Sơn lại tường. | Ký hợp đồng.

drama:
  title: Kịch tính
  patterns:
    instant-succession:
      name: Việc này vừa xong, việc kia đã tới
      shape:
        - S vừa V thì S đã V
        - S vừa mới V thì S liền V
      notes: as-soon-as-with(vừa) fixed-pair(vừa,đã)
    not-until-then:
      name: Nhấn mạnh sự việc xảy ra muộn
      shape:
        - mãi đến khi S V , S mới V
        - chỉ sau khi V , S mới V
      notes: only-after-with(mới) fixed-pair(mãi,mới)
  sentences:
    instant-succession.1:
      say: S chúng_tôi=we | T@marker-before-verb(vừa_mới) vừa_mới=no-sooner@as-soon-as-with(vừa_mới) | V leo=climb | P lên=up>into xuồng=canoe | L2 thì=then:thì>than | S2 nó=it | V2 [ đã=already:đã ] bắt_đầu=begin | V2b chìm=sink-verb .
      clauses: 2=main
      also:
        - S T V P , S2 V2 V2b ~L2
        - chúng tôi vừa mới leo lên thì xuồng đã bắt đầu chìm.
        - chúng tôi vừa mới leo lên, xuồng đã bắt đầu chìm.
        - chúng tôi vừa mới lên xuồng thì nó đã bắt đầu chìm.
        - chúng tôi vừa mới lên xuồng, nó đã bắt đầu chìm.
        - chúng tôi vừa mới lên thì xuồng đã bắt đầu chìm.
      not: vừa_mới leo lên xuồng thì > leo lên xuồng vừa_mới thì @marker-before-verb(vừa_mới) / vừa_mới leo lên xuồng hơn / vừa_mới leo lên xuồng rằng @fixed-pair(vừa_mới,thì)
    instant-succession.2:
      say: S [ cơn=CLASSIFIER ] bão=storm | T@marker-before-verb(vừa) vừa=just>no-sooner@as-soon-as-with(vừa) | V đến=reach | P thị_trấn=town | L2 thì=then:thì>than | S2 đèn=light-lamp | V2 [ đã=already:đã ] bắt_đầu=begin | V2b chập_chờn=flicker .
      clauses: 2=main
      also: S T V P , S2 V2 V2b ~L2
    instant-succession.3:
      say: S tôi=i | T@marker-before-verb(vừa_mới) vừa_mới=hardly@as-soon-as-with(vừa_mới) | V mở=open | O cổng=gate | L2 thì=then:thì>when-link | S2 [ một=one ] con=CLASSIFIER ngỗng=goose hung_dữ=ferocious | V2 [ đã=already:đã ] tấn_công=attack | O2 [ tôi=i ] .
      clauses: 2=main
      also:
        - S T V O , S2 V2 O2 ~L2
        - T V O L2 S2 V2 S
      not: vừa_mới mở cổng thì > mở vừa_mới cổng thì @marker-before-verb(vừa_mới) / vừa_mới mở cổng rằng / vừa_mới mở cổng hơn @fixed-pair(vừa_mới,thì)
    instant-succession.4:
      say: S họ=they | T@marker-before-verb(vừa) vừa=just>no-sooner@as-soon-as-with(vừa) | V mua=buy | O cổ_phiếu=share-stock | L2 thì=then:thì>than | S2 giá=price | V2 [ đã=already:đã ] lao_dốc=plummet .
      clauses: 2=main
      also:
        - S T V O , S2 V2 ~L2
        - S T V L2 S2 O V2
        - S T V , S2 O V2 ~L2
      not: thì giá đã lao_dốc > hơn giá đã lao_dốc @fixed-pair(vừa,thì) / thì giá lao_dốc đã @marker-before-verb(đã) / giá đã lao_dốc thì @linker-between-clauses
    instant-succession.5:
      say: S Tom=tom | T@marker-before-verb(vừa_mới) vừa_mới=barely@as-soon-as-with(vừa_mới) | V đặt=put | O cá=fish | P lên=up>on bàn=table | L2 [ thì=then:thì>when-link ] | S2 [ con=CLASSIFIER ] mèo=cat | V2 [ liền=immediately:liền ] vồ_lấy=pounce:vồ_lấy .
      clauses: 2=main
      also: Tom vừa mới đặt con cá lên bàn thì mèo liền vồ lấy.
    not-until-then.1:
      say: L2 chỉ=only sau_khi=after:sau_khi | V2 trả_tiền=pay:trả_tiền , | S tôi=i | X mới=only:mới@only-after-with(mới) | V nhận_ra=realize | S3 mình=self>i | C3 [ đã=PAST ] ngây_thơ=naive | M3 thế_nào=how .
      clauses: 3=O
      also:
        - chỉ sau khi đã trả tiền, tôi mới nhận ra mình ngây thơ thế nào.
        - tôi chỉ nhận ra mình đã ngây thơ thế nào sau khi trả tiền.
        - chỉ sau khi tôi trả tiền mới nhận ra mình đã ngây thơ thế nào.
        - sau khi trả tiền, tôi mới nhận ra mình đã ngây thơ thế nào.
        - sau khi đã trả tiền, tôi mới nhận ra mình ngây thơ thế nào.
      not: tôi mới nhận_ra > mới tôi nhận_ra @word-before-word(tôi,mới) / tôi nhận_ra mới @adverb-before-verb / mới nhận_ra tôi @subject-before-verb
    not-until-then.2:
      say: L2 [ mãi=EMPHASIS ] đến_khi=until:đến_khi | S2 sương_mù=fog | V2 tan=clear-disperse , | S chúng_tôi=we | X mới=only:mới@only-after-with(mới) | V thấy=see | O bóng_dáng=silhouette [ toà=CLASSIFIER ] lâu_đài=castle .
      also:
        - L2 V2 S2 , S X V O
        - S L2 (S2 V2) X V O
      not: chúng_tôi mới thấy > mới chúng_tôi thấy @word-before-word(chúng_tôi,mới) / chúng_tôi thấy mới @adverb-before-verb / chúng_tôi đang thấy @fixed-pair(mãi,mới)
    not-until-then.3:
      say: T chỉ=only sau=after [ một=one ] cuộc_điều_tra=investigation dài=long , | S [ ông=CLASSIFIER ] giám_đốc=director | X mới=only:mới@only-after-with(mới) | V thừa_nhận=admit | Vb [ đã=PAST ] nhận=take:nhận | O hối_lộ=bribe .
      also:
        - ông giám đốc chỉ thừa nhận đã nhận hối lộ sau một cuộc điều tra dài.
        - S T X V Vb O
        - sau một cuộc điều tra dài, ông giám đốc mới thừa nhận đã nhận hối lộ.
    not-until-then.4:
      say: L2 [ phải=must ] đến_khi=until:đến_khi | S2 đất=soil | C2 đủ=enough ấm=warm , | S [ những=PLURAL ] hạt_giống=seed này=this | X mới=only:mới@only-after-with(mới) | V nảy_mầm=sprout .
      also:
        - S L2 S2 C2 X V
        - S2 C2 , S X V ~L2
        - đất phải đủ ấm, những hạt giống này mới nảy mầm.
    not-until-then.5:
      say: L2 chỉ=only khi=when-link | V2 lên_đến=reach:lên_đến | P2 đỉnh_núi=summit , | S các_em=you-plural:các_em | X mới=only:mới@only-after-with(mới) | V thấy=see [ được=can:được ] | O toàn_cảnh=panorama .
      also:
        - (L2 S) V2 P2 X V O
        - các em chỉ thấy được toàn cảnh khi lên đến đỉnh núi.
        - chỉ khi lên đến đỉnh núi, các em mới được thấy toàn cảnh.
        - chỉ khi lên đến đỉnh núi, các em mới thấy toàn cảnh được.
        - khi lên đến đỉnh núi, các em mới thấy được toàn cảnh.
        - khi các em lên đến đỉnh núi mới thấy được toàn cảnh.
        - (V2 P2 , S / S V2 P2) X V O ~L2
      not: các_em mới thấy > mới các_em thấy @word-before-word(các_em,mới) / các_em thấy mới @adverb-before-verb / các_em vẫn thấy @fixed-pair(chỉ_khi,mới)
    story.1:
      say: S Leo=leo | T@marker-before-verb(vừa) vừa=just>no-sooner | V đến=reach | P cầu=bridge | L2 thì=then:thì>than | V2 thấy=see | O2 một=one bàn_tay=hand:bàn_tay nhỏ=small | P2 dưới=under>in sông=river .
      clauses: 2=main
    story.2:
      say: M@manner-first theo_bản_năng=instinctively , | S anh=he:anh | V lao=plunge | P xuống=down>into làn=CLASSIFIER nước=water lạnh_buốt=icy | L2 và=and | V2 vật_lộn=fight | M2 quyết_liệt=fiercely | O2 với=with>against dòng_chảy=current-water .
      clauses: 2=main
    story.3:
      say: L2 chỉ=only sau_khi=after:sau_khi | V2 bơi=swim trở_lại=back , | S anh=he:anh | X mới=only:mới | V nhận_ra=notice:nhận_ra | S3 mình=self>he | V3 vừa=just cứu=rescue | O3 một=one con=CLASSIFIER búp_bê=doll lớn=large .
      clauses: 3=O
    story.4:
      say: S tình_huống=situation | X có_vẻ=seem | C thật=really:thật nực_cười=ludicrous , | L2 cho_đến_khi=until | S2 cô=CLASSIFIER con_gái=daughter nhỏ=small của=of Sara=sara | M2 vừa=while:vừa khóc=cry>tear | V2 vừa=while:vừa chạy=run | P2 về_phía=toward anh=he:anh .
    story.5:
      say: S con_bé=she:con_bé | V đã=PAST tìm=search | O con=CLASSIFIER búp_bê=doll đó=that | T@duration-after-verb cả=whole:cả>all ngày=day , | L2 nên=so | T2 bây_giờ=now | S2 em=you:em | V2 là=be | C2 người_hùng=hero-brave>hero của=of nó=she:nó>her .
      clauses: 2=main
  questions:
    - Leo vớt được gì dưới sông? | Một con búp bê. | Một đứa trẻ. | Một con chó.
    - Ai vui nhất sau cuộc giải cứu? | Con gái của Sara. | Em gái của Tom. | Sếp của Mia.

likeness:
  title: Ví von
  patterns:
    imagined-likeness:
      name: So sánh với điều tưởng tượng
      shape:
        - S V như thể S V
        - S V cứ như S V
      notes: as-if-with(như_thể) as-if-with(cứ_như)
    drawing-a-parallel:
      name: Nêu sự tương đồng
      shape:
        - cũng như S V O , S V O
        - S V O , giống như S V O
      notes: just-as-with(cũng_như) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S anh_ta=he:anh_ta | V nói_chuyện=talk | R với=with>to đồng_nghiệp=colleague | L2 như_thể=as-if@as-if-with(như_thể) | S2 họ=they | V2 là=be | C2 cấp_dưới=subordinate [ của=of mình=self>his ] .
      also:
        - anh ta nói chuyện với đồng nghiệp của mình như thể họ là cấp dưới.
        - S V R L2 V2 C2 ~S2
        - S V R L2 C2 ~S2 ~V2
      not: như_thể họ là cấp_dưới > họ là cấp_dưới như_thể @linker-first / như_thể nếu họ là cấp_dưới @word-not-needed(nếu) / bằng họ là cấp_dưới @as-if-with(như_thể)
    imagined-likeness.2:
      say: S cô_ấy=she | V mỉm_cười=smile | M đắc_ý=smugly , | L2 như_thể=as-if@as-if-with(như_thể) | V2 [ đã=PAST ] biết=know | O2 câu_trả_lời=answer-noun | T2 [ ngay=immediately ] từ=from đầu=beginning:đầu .
      also:
        - S (V M) , L2 (V2-O2 T2)
        - cô ấy đã mỉm cười đắc ý, như thể biết câu trả lời ngay từ đầu.
        - V M , L2 S (V2-O2 T2)
      not: như_thể đã biết > đã biết như_thể @linker-first / như_thể nếu đã biết @word-not-needed(nếu) / như_thể biết đã @marker-before-verb(đã)
    imagined-likeness.3:
      say: M sao=why:sao | S em=you:em | V nhìn=look | O anh=i:anh | L2 như_thể=as-if@as-if-with(như_thể) | S2 anh=i:anh | V2 [ vừa=just ] nói=say | O2 điều_gì_đó=something vô_ý=insensitive | X [ vậy=PARTICLE ] ?
      also:
        - S M V O L2 S2 V2 O2 X
        - sao em nhìn anh như thể anh vừa vô ý nói điều gì đó vậy?
        - sao em nhìn anh vậy, như thể anh vừa nói điều gì đó vô ý?
    imagined-likeness.4:
      say: S [ chiếc=CLASSIFIER ] máy_giặt=washing-machine cũ=old | V kêu_ầm_ầm=rumble | L2 cứ_như=as-if:cứ_như@as-if-with(cứ_như) | S2 có=exist tàu_hoả=train | V2 [ đang=PROGRESSIVE ] chạy=run>pass | P2 qua=through bếp=kitchen .
      also:
        - máy giặt cũ kêu ầm ầm cứ như có chiếc tàu hoả đang chạy qua bếp.
        - chiếc máy giặt cũ đang kêu ầm ầm cứ như có tàu hoả chạy qua bếp.
        - chiếc máy giặt cũ kêu ầm ầm cứ như đang có tàu hoả chạy qua bếp.
        - chiếc máy giặt cũ kêu ầm ầm cứ như tàu hoả đang chạy qua bếp.
    imagined-likeness.5:
      say: S chúng_ta=we:chúng_ta | V dùng=use | O nước=water | L2 như_thể=as-if@as-if-with(như_thể) | S2 tài_nguyên=resource [ của=of ] hành_tinh=planet [ này=this>our ] | V2 [ là=be ] | C2 vô_tận=limitless .
      also: chúng ta dùng nước như thể tài nguyên này của hành tinh là vô tận.
      not: như_thể > như_thể nếu @word-not-needed(nếu) / bằng / thế_nào @as-if-with(như_thể)
    drawing-a-parallel.1:
      say: L2 cũng_như=just-as@just-as-with(cũng_như) | S2 người_chạy_bộ=runner | V2 cần=need | O2 sức_bền=stamina , | S nhà_văn=writer | V cần=need | O lòng_kiên_nhẫn=patience .
      also:
        - S V O L2 S2 V2 O2
        - S , L2 S2 V2 O2 , V O
      not: cũng_như > chỉ bằng / vừa bằng @just-as-with(cũng_như) / cũng_như bằng @word-not-needed(bằng)
    drawing-a-parallel.2:
      say: L2 giống_như=like-similar>just-as@just-as-with(giống_như) | S2 [ một=one ] bài_hát=song | V2 có_thể=can gợi_lại=evoke | O2 ký_ức=memory-recollection , | S [ một=one ] mùi_hương=smell-noun quen_thuộc=familiar | X cũng=also | C vậy=thus:vậy@stand-in-word(vậy) .
      also:
        - L2 S2 , S X V2 O2 ~C
        - S X V2 O2 L2 S2 ~C
        - S X V2 O2 L2 S2 C
        - S2 V2 O2 , S X C ~L2
        - (L2 S2 , S V2 O2 / S V2 O2 L2 S2) ~C ~X
        - S , L2 S2 , X V2 O2 ~C
        - cũng giống như một bài hát, một mùi hương quen thuộc có thể gợi lại ký ức.
        - một mùi hương quen thuộc có thể gợi lại ký ức, cũng giống như một bài hát.
    drawing-a-parallel.3:
      say: L2 cũng_như=just-as@just-as-with(cũng_như) | S2 ký_sinh_trùng=parasite | V2 làm_suy_yếu=weaken | O2 cây=tree , | S sự_dối_trá=deceit | V làm_suy_yếu=weaken | O tình_bạn=friendship .
      also: S V O L2 S2 V2 O2
      not: cũng_như ký_sinh_trùng làm_suy_yếu > ký_sinh_trùng làm_suy_yếu cũng_như @linker-first / bằng ký_sinh_trùng làm_suy_yếu @just-as-with(cũng_như) / cũng_như ký_sinh_trùng là làm_suy_yếu @word-not-needed(là)
    drawing-a-parallel.4:
      say: L2 giống_như=like-similar>just-as@just-as-with(giống_như) | S2 tôi=i | V2 [ đã=PAST ] học_hỏi=learn:học_hỏi | P2 [ từ=from ] người_tiền_nhiệm=predecessor , | S anh=you:anh | X [ cũng=also>thus ] | V sẽ=FUTURE học_hỏi=learn:học_hỏi | P [ từ=from ] tôi=i .
      also:
        - S X V P , L2 S2 V2 P2
        - cũng giống như tôi đã học hỏi từ người tiền nhiệm, anh sẽ học hỏi từ tôi.
        - anh sẽ học hỏi từ tôi, cũng giống như tôi đã học hỏi từ người tiền nhiệm.
    drawing-a-parallel.5:
      say: S trẻ_em=child:trẻ_em | V dựa=rely | O vào=into>on bố_mẹ=parent | M để=so-that>for được=get:được vỗ_về=reassurance:vỗ_về , | L2 cũng_như=just-as@just-as-with(cũng_như) | S2 cây=plant | V2 dựa=rely | O2 vào=into>on ánh_sáng=light .
      also:
        - L2 S2 V2 O2 , S V O M
        - M , S V O , L2 S2 V2 O2
      not: cũng_như cây dựa vào ánh_sáng > cây dựa vào ánh_sáng cũng_như @linker-first / bằng cây dựa vào ánh_sáng @just-as-with(cũng_như) / cũng_như cây dựa với ánh_sáng @verb-takes-preposition(dựa,vào)
    story.1:
      say: S cô=CLASSIFIER thợ_học_việc=apprentice mới=new của=of Tom=tom | V nhìn_chằm_chằm=stare | O vào=into>at chỗ=CLASSIFIER nước_xốt=sauce cháy=burn-intransitive>burn | L2 như_thể=as-if | S2 cả=whole:cả thế_giới=world | V2 vừa=just sụp_đổ=end-verb:sụp_đổ .
    story.2:
      say: L2 cũng_như=just-as | S2 đứa_trẻ=child | V2 học=learn đi=go>walk | M2 từ=from>by những=PLURAL lần=time-occasion ngã=fall , | S người=CLASSIFIER đầu_bếp=cook-noun | V học=learn | M từ=from>through những=PLURAL sai_lầm=mistake:sai_lầm .
    story.3:
      say: S anh=he:anh | V lấy_ra=take-out | O một=one chiếc=CLASSIFIER chảo=frying-pan đen_sì=black+completely , | V2 nâng_niu=hold:nâng_niu | O2 nó=it | L3 như_thể=as-if | S3 đó=that>it | V3 là=be | C3 một=one viên=CLASSIFIER ngọc=gem quý=precious:quý .
      clauses: 3=under-2
    story.4:
      say: S anh=i:anh | V làm_cháy=burn | O cái=CLASSIFIER này=this | T vào=on:vào ngày=day đầu_tiên=first làm=do>as đầu_bếp=cook-noun , | L2 và=and | S2 lính_cứu_hoả=firefighter | V2 phải=must đến=come | T2 hai_lần=twice .
      clauses: 2=main
    story.5:
      say: S cô=she:cô | V bật_cười=laugh:bật_cười | L2 rồi=then:rồi>and | V2 bắt_đầu=begin lại=again , | L3 và=and | T3 bây_giờ=now | S3 hai=two chiếc=CLASSIFIER chảo=frying-pan đen=black | V3 cùng=together:cùng treo=hang | P3 phía_trên=over bếp_lò=stove .
      clauses: 2=main 3=main
  questions:
    - Vì sao cô thợ học việc buồn? | Vì cô làm cháy nước xốt. | Vì cô làm vỡ đĩa. | Vì cô bị Tom quát.
    - Ai đã làm hỏng chiếc chảo cũ? | Tom. | Omar. | Nina.

degrees:
  title: Mức độ
  patterns:
    even-less-likely:
      name: Loại trừ điều càng khó xảy ra
      shape:
        - S còn không V , nói gì đến …
        - ngay cả S còn không V , huống chi …
      notes: let-alone-with(nói_gì_đến) let-alone-with(huống_chi)
    correcting-an-impression:
      name: Sửa lại một ấn tượng sai
      shape:
        - S chẳng những không V mà còn V
        - S không hẳn V mà chủ yếu V
      notes: far-from-with(chẳng_những_không) not-so-much-with(không_hẳn)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V luộc=boil | O trứng=egg | C còn=even:còn chật_vật=barely:chật_vật , | L2 nói_gì_đến=let-alone@let-alone-with(nói_gì_đến) | V2 chuẩn_bị=prepare | O2 [ một=one ] bữa_tối=dinner cầu_kỳ=elaborate .
      clauses: 2=main
      also:
        - (V O S C / S C V O) , L2 V2 O2
        - Omar chật vật luộc trứng, nói gì đến chuẩn bị một bữa tối cầu kỳ.
        - Omar luộc một trứng còn chật vật, nói gì đến chuẩn bị bữa tối cầu kỳ.
        - Omar còn chật vật để luộc trứng, nói gì đến chuẩn bị một bữa tối cầu kỳ.
      not: nói_gì_đến chuẩn_bị > chuẩn_bị nói_gì_đến @linker-between-clauses / để một_mình chuẩn_bị @let-alone-with(nói_gì_đến) / nói_gì_đến không chuẩn_bị @word-not-needed(không)
    even-less-likely.2:
      say: S tôi=i | X [ còn=even:còn ] | V không=not có=have | O thời_gian=time | Vb đọc=read | Ob bản_tóm_tắt=synopsis , | M@long-phrase-last nói_gì_đến=let-alone@let-alone-with(nói_gì_đến) toàn_bộ=whole kịch_bản=screenplay .
      also:
        - Ob S X V O Vb , M
        - O Vb Ob S X V , M
        - Vb Ob S X V O , M
        - S V O Vb Ob , X M
    even-less-likely.3:
      say: S chúng_mình=we:chúng_mình | X [ còn=even:còn ] | V không=not đủ_tiền=afford | Vb mua=buy>afford | O căn_hộ=apartment [ ở=at ] ngoại_ô=suburban , | M@long-phrase-last nói_gì_đến=let-alone@let-alone-with(nói_gì_đến) nhà=house ven_sông=waterfront .
      also:
        - O S X V Vb , M
        - chúng mình còn không đủ tiền để mua căn hộ ở ngoại ô, nói gì đến nhà ven sông.
        - chúng mình còn không đủ tiền mua căn hộ ngoại ô, nói gì đến nhà ở ven sông.
        - Vb O S X V , M
        - S V Vb O , X M
        - căn hộ ở ngoại ô chúng mình còn không đủ tiền để mua, nói gì đến nhà ven sông.
      not: nói_gì_đến nhà ven_sông > nhà ven_sông nói_gì_đến @word-before-noun(nói_gì_đến) / để một_mình nhà ven_sông @let-alone-with(nói_gì_đến) / nói_gì_đến ven_sông nhà @adjective-after-noun
    even-less-likely.4:
      say: S [ ngay_cả=even ] dân_chuyên_nghiệp=professional-noun | X cũng=also | V không_thể=can:không_thể+not làm=do>work | M chính_xác=exactly>precision như_vậy=such , | Mb@long-phrase-last huống_chi=let-alone:huống_chi@let-alone-with(huống_chi) [ là=LINKER ] dân_nghiệp_dư=amateur .
      not: huống_chi là dân_nghiệp_dư > là dân_nghiệp_dư huống_chi @word-before-noun(huống_chi) / là huống_chi dân_nghiệp_dư @word-before-word(huống_chi,là) / một_mình là dân_nghiệp_dư @let-alone-with(huống_chi)
    even-less-likely.5:
      say: S anh_ta=he:anh_ta | X [ còn=even:còn ] | T chưa_từng=never:chưa_từng | V tỏ_ra=show:tỏ_ra | C hối_hận=remorse , | L2 huống_chi=let-alone:huống_chi@let-alone-with(huống_chi) [ là=LINKER ] | V2 xin_lỗi=apologize | M2 về=about>for hành_vi=behavior không_thể_tha_thứ=inexcusable [ của=of mình=self>his ] .
      clauses: 2=main
      also: S X T V C M2 , L2 V2
    correcting-an-impression.1:
      say: S dân_làng=villager | C chẳng_những=not+only>far-from@far-from-with(chẳng_những_không) không=not thù_địch=hostile | L2 mà_còn=but+also | V2 mời=invite | R2 chúng_tôi=we | V2b [ cùng=together:cùng>share ] dùng_bữa=dine>meal .
      clauses: 2=main
      also:
        - dân làng chẳng những không thù địch mà còn mời chúng tôi dùng bữa cùng.
        - chẳng những dân làng không thù địch mà còn mời chúng tôi cùng dùng bữa.
        - dân làng không thù địch mà còn mời chúng tôi cùng dùng bữa.
      not: chẳng_những không thù_địch mà_còn > không chẳng_những thù_địch mà_còn @word-before-word(chẳng_những,không) / xa từ thù_địch mà_còn @far-from-with(chẳng_những_không) / chẳng_những không thù_địch nên @fixed-pair(chẳng_những,mà_còn)
    correcting-an-impression.2:
      say: S giá_trị=value [ của=of ] [ chiếc=CLASSIFIER ] nhẫn=ring này=this | X@negation-before-verb không_hẳn=not+entirely@not-so-much-with(không_hẳn) | V [ nằm=lie>be ] | P ở=at tiền_bạc=money:tiền_bạc>financial | L2 mà=but-rather | X2@particle-before-focus(chủ_yếu) [ chủ_yếu=main:chủ_yếu ] | P2 ở=at tình_cảm=sentimental .
      clauses: 2=main
      also:
        - S X P L2 X2 V P2
        - S V X P L2 X2 P2
        - S X P L2 V X2 P2
    correcting-an-impression.3:
      say: S [ các=PLURAL ] thủ_tục=procedure quan_liêu=bureaucratic này=this | X chẳng_những=not+only>far-from@far-from-with(chẳng_những_không) | V không=not tiết_kiệm=save-economize | O thời_gian=time | L2 mà_còn=but+also | V2 khiến=CAUSATIVE>complicate | O2 công_việc=work-noun [ của=of ] chúng_tôi=we>our | C2 phức_tạp=complicate:phức_tạp [ hơn=more ] | M2 rất_nhiều=enormously .
      clauses: 2=main
      also:
        - X S V O L2 V2 O2 C2 M2
        - S V O L2 V2 O2 C2 M2 ~X
        - thủ tục quan liêu này chẳng những không tiết kiệm thời gian mà còn khiến các công việc của chúng tôi phức tạp hơn rất nhiều.
      not: mà_còn > nên / hoặc / thì @fixed-pair(chẳng_những,mà_còn)
    correcting-an-impression.4:
      say: S thành_công=success của=of cô_ấy=she>her | X@negation-before-verb không_hẳn=not+entirely@not-so-much-with(không_hẳn) | V đến=come | P từ=from may_mắn=luck | L2 mà=but-rather | X2@particle-before-focus(chủ_yếu) [ chủ_yếu=main:chủ_yếu ] | M2 nhờ=owing-to:nhờ>from làm_việc=work>work-noun tận_tâm=conscientious .
      clauses: 2=main
      also:
        - S V X P L2 X2 M2
        - thành công của cô ấy không hẳn nhờ may mắn mà chủ yếu đến từ làm việc tận tâm.
        - thành công của cô ấy không hẳn đến từ may mắn mà chủ yếu nhờ tận tâm làm việc.
        - thành công của cô ấy không hẳn nhờ may mắn mà chủ yếu đến từ tận tâm làm việc.
        - thành công của cô ấy không hẳn nhờ may mắn mà chủ yếu từ làm việc tận tâm.
        - thành công của cô ấy không hẳn nhờ may mắn mà đến chủ yếu từ làm việc tận tâm.
        - S X P L2 X2 M2 ~V
      not: mà > như / bằng / hơn @fixed-pair(không_hẳn,mà)
    correcting-an-impression.5:
      say: S [ cuốn=CLASSIFIER ] sách=book của=of chị=you:chị>your | C chẳng_những=not+only>far-from@far-from-with(chẳng_những_không) không=not hời_hợt=superficial | L2 mà_còn=but+also | V2 đặt_ra=raise-question | O2 [ những=PLURAL ] câu_hỏi=question sâu_sắc=profound về=about sự_bất_công=injustice .
      clauses: 2=main
      also:
        - cuốn sách của chị không hời hợt mà còn đặt ra những câu hỏi sâu sắc về sự bất công.
        - chẳng những cuốn sách của chị không hời hợt mà còn đặt ra những câu hỏi sâu sắc về sự bất công.
    story.1:
      say: T trước=before buổi_thuyết_trình=lecture công_khai=public:công_khai đầu_tiên=first , | S Nina=nina | X còn=even:còn | V không=not thư_giãn=relax nổi=can:nổi , | L2 nói_gì_đến=let-alone | V2 ngủ=sleep .
      clauses: 2=main
    story.2:
      say: S em=i:em | X@negation-before-verb không_hẳn=not+entirely | V sợ=afraid | Vb nói=speak | L2 mà=but-rather | V2 sợ=afraid | O2 câu_hỏi=question của=of ông=CLASSIFIER giáo_sư=professor lập_dị=eccentric đó=that .
      clauses: 2=main
    story.3:
      say: S cô=she:cô>her | C rất=very hoang_mang=dismay:hoang_mang | L2 khi=when-link | S2 vị=CLASSIFIER giáo_sư=professor | V2 cau_mày=frown | T2 suốt=throughout buổi_thuyết_trình=lecture | L3 rồi=then:rồi | V3 giơ=raise:giơ | O3 tay=hand .
      clauses: 3=beside-2
    story.4:
      say: S ông=he:ông | X chẳng_những=not+only>far-from | V không=not chê_bai=criticize | O nghiên_cứu=research của=of cô=she:cô>her | L2 mà_còn=but+also | V2 khen=praise>call-name | C2 là=be sâu_sắc=insightful | L3 và=and | V3 đề_nghị=offer | V3b cộng_tác=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S ông=he:ông | V cau_mày=frown | L2 chỉ=only vì=because | V2 đã=PAST để_quên=leave-behind:để_quên | O2 kính=glasses | P2 trên=on tàu=train:tàu .
  questions:
    - Vị giáo sư đề nghị làm gì? | Cộng tác với Nina. | Xuất bản bài thuyết trình của cô. | Sửa lỗi cho cô.
    - Vì sao vị giáo sư cau mày? | Vì ông không có kính. | Vì ông nghe không rõ. | Vì ông bị đau đầu.
