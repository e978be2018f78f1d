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
      say: S tôi=i | V quen=know-person | O một=one [ người=CLASSIFIER ] thợ_máy=mechanic | V2 [ chuyên=HABITUAL ] sửa=repair@relative-after-noun | O2 mô_tô=motorcycle cũ=old .
      clauses: 2=in-O
      not: người thợ_máy chuyên sửa mô_tô cũ > người thợ_máy ai chuyên sửa mô_tô cũ @word-not-needed(ai) / chuyên sửa mô_tô cũ người thợ_máy @relative-after-noun / người thợ_máy rằng chuyên sửa mô_tô cũ @word-not-needed(rằng)
    one-who-does.2:
      say: S người=CLASSIFIER phụ_nữ=woman | V2 sống=live@relative-after-noun | P2 [ ở=at ] tầng_trên=upstairs | V là=be | C kiến_trúc_sư=architect .
      clauses: 2=in-S
      also: S P2 V C ~V2
      not: người phụ_nữ sống ở tầng_trên > người phụ_nữ ai sống ở tầng_trên @word-not-needed(ai) / sống ở tầng_trên của người phụ_nữ @relative-after-noun / người phụ_nữ rằng sống ở tầng_trên @word-not-needed(rằng)
    one-who-does.3:
      say: S đây=this:đây | V có_phải=QUESTION [ là=be ] | C [ chuyến=CLASSIFIER ] phà=ferry | V2 [ đi=go@relative-after-noun ] | P2 ra=out>to đảo=island | X không=QUESTION ?
      clauses: 2=in-C
      also: có phải đây là chuyến phà đi ra đảo không?
    one-who-does.4:
      say: S bọn_chị=we:bọn_chị | V cần=need | O [ những=PLURAL ] tình_nguyện_viên=volunteer | V2 nói=speak@relative-after-noun | M2 thành_thạo=fluently | O2 hai=two ngôn_ngữ=language .
      clauses: 2=in-O
      also:
        - S V O V2 O2 M2
        - S V O M2 O2 ~V2
    one-who-does.5:
      say: S hàng_xóm=neighbor [ của=of ] tôi=i>my | V có=have | O [ một=one ] con=CLASSIFIER chó_con=puppy | V2 sủa=bark@relative-after-noun | T2 suốt=throughout>all đêm=night .
      clauses: 2=in-O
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
