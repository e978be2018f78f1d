first-sentences:
  title: Những câu đầu tiên
  patterns:
    who-does-what:
      name: Ai làm gì
      shape: S V O
      notes: subject-before-verb object-after-verb time-from-context
    who-someone-is:
      name: Giới thiệu một người
      shape: S là C
      notes: be-for-identity(là) complement-after-verb
  sentences:
    who-does-what.1:
      say: S Mia=mia | V uống=drink | O trà=tea .
      not: Mia uống trà > Mia trà uống @object-after-verb / uống Mia trà @subject-before-verb / Mia là uống trà @word-not-needed(là)
    who-does-what.2:
      say: S tôi=i | V nói=speak | O tiếng_Anh=english .
      not: tôi nói tiếng_Anh > nói tôi tiếng_Anh @subject-before-verb / tôi tiếng_Anh nói @object-after-verb / nói tiếng_Anh tôi @subject-before-verb
    who-does-what.3:
      say: S chúng_ta=we:chúng_ta+INCLUSIVE@inclusive-we(chúng_ta,chúng_tôi) | V cần=need | O taxi=taxi .
      not: chúng_ta cần taxi > chúng_ta taxi cần @object-after-verb / cần chúng_ta taxi @subject-before-verb / chúng_tôi cần taxi @inclusive-we(chúng_ta,chúng_tôi)
    who-does-what.4:
      say: S Omar=omar | V mua=buy | O bánh_mì=bread .
      not: Omar mua bánh_mì > mua Omar bánh_mì @subject-before-verb / Omar bánh_mì mua @object-after-verb / Omar là mua bánh_mì @word-not-needed(là)
    who-does-what.5:
      say: S bọn_trẻ=child:bọn_trẻ+PLURAL | V ăn=eat | O táo=apple .
    who-someone-is.1:
      say: S Sara=sara | V là=be@be-for-identity(là) | C bác_sĩ=doctor .
      not: là bác_sĩ > bác_sĩ là @complement-after-verb / ở bác_sĩ @be-for-identity(là) / bác_sĩ @word-needed(là)
    who-someone-is.2:
      say: S tôi=i | V là=be@be-for-identity(là) | C sinh_viên=student .
      not: tôi là sinh_viên > tôi sinh_viên là @complement-after-verb / tôi ở sinh_viên @be-for-identity(là) / là tôi sinh_viên @subject-before-verb
    who-someone-is.3:
      say: S anh_ấy=he | V là=be@be-for-identity(là) | C giáo_viên=teacher .
      not: là giáo_viên > giáo_viên là @complement-after-verb / ở giáo_viên @be-for-identity(là) / giáo_viên @word-needed(là)
    who-someone-is.4:
      say: S chúng_ta=we:chúng_ta+INCLUSIVE@inclusive-we(chúng_ta,chúng_tôi) | V là=be@be-for-identity(là) | C hàng_xóm=neighbor .
      not: chúng_ta là > chúng_tôi là @inclusive-we(chúng_ta,chúng_tôi) / là chúng_ta @subject-before-verb / chúng_ta @word-needed(là)
    who-someone-is.5:
      say: S em=you:em@kin-term-as-pronoun(em) | V [ đúng=really:đúng ] là=be@be-for-identity(là) | C hoạ_sĩ=artist !
    story.1:
      say: S Tom=tom và=and Mia=mia | V là=be | C hàng_xóm=neighbor .
    story.2:
      say: S Tom=tom | V nấu=cook | O một=one con=CLASSIFIER@classifier-for-noun(con,cá) cá=fish .
    story.3:
      say: S Mia=mia | V mở=open | O cửa_sổ=window .
    story.4:
      say: S một=one con=CLASSIFIER mèo=cat | V ăn_trộm=steal | O con=CLASSIFIER cá=fish !
    story.5:
      say: S Tom=tom và=and Mia=mia | V cười=laugh .
    story.6:
      say: S họ=they | V ăn=eat | O bánh_mì=bread .
    story.7:
      say: T bây_giờ=now | S họ=they | V là=be | C bạn=friend .
  questions:
    - Ai mở cửa sổ? | Mia. | Tom. | Con mèo.
    - Tom và Mia ăn gì? | Bánh mì. | Cá. | Táo.

daily-life:
  title: Cuộc sống hằng ngày
  patterns:
    saying-when:
      name: Nói về thời gian
      shape:
        - T S V O
        - S V O vào T
        - S V O lúc … giờ
      notes: time-first time-marker(vào) time-marker(lúc)
      forms:
        - buổi sáng → vào buổi sáng
        - chín giờ → lúc chín giờ
    saying-where:
      name: Nói về nơi chốn
      shape:
        - S V ở P
        - S ở P
      notes: place-after-verb place-marker(ở) position-noun(trên)
      forms:
        - bàn → ở trên bàn
        - sông → ở gần sông
  sentences:
    saying-when.1:
      say: S Nina=nina | V chạy=run | T [ vào=in:vào@time-marker(vào) ] buổi_sáng=morning .
      also: (S T) V
      not: vào buổi_sáng > buổi_sáng vào @word-before-noun(vào) / ở buổi_sáng / trên buổi_sáng @time-marker(vào)
    saying-when.2:
      say: T hôm_nay=today | S tôi=i | V làm_việc=work .
      also: S (T V)
      not: hôm_nay tôi làm_việc > ở hôm_nay tôi làm_việc @word-not-needed(ở) / hôm_nay làm_việc tôi @subject-before-verb / hôm_nay tôi là làm_việc @word-not-needed(là)
    saying-when.3:
      say: S ngân_hàng=bank | V mở_cửa=open:mở_cửa | T lúc=at:lúc@time-marker(lúc) chín=nine giờ=oclock .
      also:
        - (S T) V
        - chín giờ ngân hàng mở cửa.
        - ngân hàng chín giờ mở cửa.
      not: lúc chín giờ > ở chín giờ @time-marker(lúc) / chín giờ lúc @word-before-word(lúc,chín_giờ) / lúc giờ chín @word-before-word(chín,giờ)
    saying-when.4:
      say: S bọn_anh=we:bọn_anh+EXCLUSIVE@kin-term-as-pronoun(bọn_anh) | V chơi=play | O bóng_đá=soccer | T [ vào=on:vào@time-marker(vào) ] Chủ_nhật=sunday .
      also: (S T) V O
      not: bóng_đá vào Chủ_nhật > vào Chủ_nhật bóng_đá @object-after-verb / bóng_đá trên Chủ_nhật / bóng_đá ở Chủ_nhật @time-marker(vào)
    saying-when.5:
      say: S anh_ấy=he | V viết=write | T [ vào=at:vào@time-marker(vào) ] ban_đêm=night:ban_đêm .
      also: (S T) V
    saying-where.1:
      say: S Sara=sara | V làm_việc=work | P ở=at@place-marker(ở) bệnh_viện=hospital .
      not: ở bệnh_viện > bệnh_viện ở @word-before-noun(ở) / lúc bệnh_viện / là bệnh_viện @place-marker(ở)
    saying-where.2:
      say: S tôi=i | V sống=live | P ở=at gần=near@place-marker(gần) sông=river .
      also:
        - tôi ở gần sông.
        - tôi sống gần sông.
      not: ở gần sông > gần sông ở @word-before-noun(ở) / gần ở sông @word-before-word(ở,gần) / lúc gần sông @place-marker(ở)
    saying-where.3:
      say: S chìa_khoá=key | V ở=be:ở@place-marker(ở) | P trên=on@position-noun(trên) bàn=table .
      also: S P ~V
      not: ở trên bàn > là trên bàn @word-for-this-sense(ở,là) / trên bàn ở @place-after-verb / trên ở bàn @word-before-word(ở,trên)
    saying-where.4:
      say: S [ con=CLASSIFIER@classifier-for-noun(con,mèo) ] mèo=cat | V ngủ=sleep | P [ ở=at ] dưới_gầm=under:dưới_gầm@position-noun(dưới_gầm) giường=bed .
      also: P , S V
    saying-where.5:
      say: S bọn_chị=we:bọn_chị+EXCLUSIVE@kin-term-as-pronoun(bọn_chị) | V ở=be:ở@place-marker(ở) | P nhà=home .
      not: ở nhà > là nhà @word-for-this-sense(ở,là) / nhà ở @place-after-verb / là ở nhà @word-not-needed(là)
    story.1:
      say: S Omar=omar | V làm_việc=work | P ở=at một=one trường_học=school .
    story.2:
      say: T hôm_nay=today | S anh_ấy=he | V thức_dậy=wake-up | Tb muộn=late-adv .
    story.3:
      say: S anh_ấy=he | V ăn_sáng=eat+breakfast | P trên=on xe_buýt=bus .
    story.4:
      say: T lúc=at:lúc tám=eight giờ=oclock , | S anh_ấy=he | V ở=be:ở | P trong=in lớp_học=classroom .
    story.5:
      say: L nhưng=but | S bọn_trẻ=child:bọn_trẻ+PLURAL | V không=not ở=be:ở | P đó=there:đó .
    story.6:
      say: S Sara=sara | V gọi_điện=call | T lúc=at:lúc chín=nine giờ=oclock .
    story.7:
      say: X@address-first anh_Omar=omar ơi=VOCATIVE , | S hôm_nay=today | V là=be | C ngày_lễ=holiday | Xb mà=EMPHASIS !
  questions:
    - Omar ăn sáng ở đâu? | Trên xe buýt. | Ở nhà. | Ở trường.
    - Sara gọi điện lúc nào? | Lúc chín giờ. | Lúc tám giờ. | Vào ban đêm.

yes-and-no:
  title: Có và không
  patterns:
    saying-no:
      name: Câu phủ định
      shape:
        - S không V O
        - S không phải là C
      notes: negation-with(không) negation-before-verb
      forms:
        - ăn → không ăn
        - là → không phải là
    yes-no-questions:
      name: Câu hỏi có hay không
      shape: S có V O không ?
      notes: question-with(không) question-particle-last(không)
      forms:
        - cần → có cần … không?
  sentences:
    saying-no.1:
      say: S tôi=i | V không=not@negation-before-verb ăn=eat | O thịt=meat .
      not: không ăn thịt > ăn không thịt @negation-before-verb / không thịt ăn @object-after-verb / không là ăn thịt @word-not-needed(là)
    saying-no.2:
      say: S Mia=mia | V không=not@negation-before-verb uống=drink | O cà_phê=coffee .
      not: Mia không uống > Mia uống không @negation-before-verb / không Mia uống @word-before-word(Mia,không) / Mia không là uống @word-not-needed(là)
    saying-no.3:
      say: X xin_lỗi=sorry , | S tôi=i | V không=not@negation-before-verb hiểu=understand .
      also: S V , X
    saying-no.4:
      say: S chúng_tôi=we+EXCLUSIVE@inclusive-we(chúng_ta,chúng_tôi) | V không_phải=not:không_phải@negation-with(không_phải) [ là=be ] | C khách_du_lịch=tourist .
      not: không_phải là > không @word-for-this-sense(không_phải,không) / là không / là không_phải @negation-before-verb
    saying-no.5:
      say: S điện_thoại=phone | V không=not@negation-before-verb ở=be:ở | P trong=in túi=bag .
      also: điện thoại không trong túi.
      not: không ở > ở không @negation-before-verb / không là / là không @word-for-this-sense(ở,là)
    yes-no-questions.1:
      say: S chị=you:chị@polite-you(chị) | V [ có=QUESTION ] nói=speak được=can:được | O tiếng_Anh=english | X không=QUESTION@question-with(không) ?
      also:
        - chị có nói tiếng Anh được không?
        - V O X S
        - chị nói tiếng Anh có được không?
        - chị có nói tiếng Anh không?
        - có nói tiếng Anh không chị?
      not: chị có nói > có nói chị / nói chị có @subject-before-verb / chị nói có @word-before-word(có,nói)
    yes-no-questions.2:
      say: S [ em=you:em@kin-term-as-pronoun(em) ] | V [ có=QUESTION ] cần=need | O giúp=help>help-noun | X không=QUESTION@question-with(không) ?
      also: V O X S
      not: có cần giúp không > không cần giúp có / có không cần giúp @question-particle-last(không) / là cần giúp không @word-not-needed(là)
    yes-no-questions.3:
      say: S tàu_hoả=train | V [ có=QUESTION ] dừng=stop | P ở_đây=here | X không=QUESTION@question-with(không) ?
      also: P S V X
    yes-no-questions.4:
      say: S Leo=leo | V có=QUESTION ở=be:ở | P khách_sạn=hotel | X không=QUESTION@question-with(không) ?
      also:
        - có Leo ở khách sạn không?
        - Leo ở khách sạn không?
      not: có ở khách_sạn không > là ở khách_sạn không @word-not-needed(là) / có không ở khách_sạn @question-particle-last(không) / ở có khách_sạn không @word-before-word(có,ở)
    yes-no-questions.5:
      say: S họ=they | V [ có=QUESTION ] biết=know | O địa_chỉ=address | X không=QUESTION@question-with(không) ?
      not: họ có biết > có biết họ / biết họ @subject-before-verb / họ là biết @word-not-needed(là)
    story.1:
      say: S con=CLASSIFIER mèo=cat | V không=not ăn=eat | L2 nên=so>and | S2 ông_Silva=mr-silva | V2 gọi_điện=call | R2 cho=to:cho Sara=sara .
      clauses: 2=main
    story.2:
      say: S con=CLASSIFIER mèo=cat | V có=QUESTION cần=need | O thuốc=medicine | X không=QUESTION ?
    story.3:
      say: X xin_lỗi=sorry ông=you:ông@kin-term-as-pronoun(ông) , | S cháu=i:cháu@kin-term-as-pronoun(cháu) | V không=not biết=know | Xb ạ=POLITE .
    story.4:
      say: T buổi_tối=evening , | S Sara=sara | V thấy=see | O Tom=tom và=and con=CLASSIFIER mèo=cat | P ở=at trong=in vườn=garden .
    story.5:
      say: X@address-first Tom=tom ơi=VOCATIVE , | S em=you:em | V cho=feed@split-verb(cho_ăn) | O con=CLASSIFIER mèo=cat | Vb ăn=eat>feed | Xb à=QUESTION ?
    story.6:
      say: X vâng=yes , | S Mia=mia | Xb cũng=also | V cho=feed@split-verb(cho_ăn) | O con=CLASSIFIER mèo=cat | Vb ăn=eat>feed .
    story.7:
      say: X@address-first ông_Silva=mr-silva ơi=VOCATIVE , | S con=CLASSIFIER mèo=cat | V không=not cần=need | O bác_sĩ=doctor | Xb đâu=EMPHASIS | Xc ạ=POLITE !
  questions:
    - Sara thấy con mèo ở đâu? | Trong vườn. | Dưới gầm giường. | Gần sông.
    - Ai cho con mèo ăn? | Tom và Mia. | Sara và Omar. | Leo và Nina.

family:
  title: Gia đình
  patterns:
    having-something:
      name: Nói mình có gì
      shape:
        - S có O
        - S không có O
        - S có O không ?
      notes: have-with(có) absence-with(không_có)
    whose-it-is:
      name: Nói cái gì là của ai
      shape:
        - S là C của …
        - S của … V
      notes: possession-with(của) owner-after-thing
      forms:
        - tôi → gia đình của tôi
        - mẹ của tôi → mẹ tôi
  sentences:
    having-something.1:
      say: S Tom=tom | V có=have@have-with(có) | O [ một=one ] con=CLASSIFIER@classifier-for-noun(con,chó) chó=dog .
      also: Tom có chó.
      not: có một con chó > một con chó có @object-after-verb / có một chó @classifier-needed(con) / có một cái chó @classifier-for-noun(con,chó)
    having-something.2:
      say: S tôi=i | V có=have@have-with(có) | O [ một=one ] anh_trai=older-brother .
      not: có một anh_trai > một anh_trai có @object-after-verb / ở một anh_trai @have-with(có) / có anh_trai một @word-before-noun(một)
    having-something.3:
      say: S cô=you:cô@polite-you(cô) | V có=have@have-with(có) | O con=child:con | X không=QUESTION | Xb [ ạ=POLITE@polite-ending(ạ) ] ?
      also: V O X S Xb
      not: cô có > em có @polite-you(cô) / cô có có @word-not-needed(có) / cô @word-needed(có)
    having-something.4:
      say: S họ=they | V có=have@have-with(có) | O [ một=one ] [ đứa=CLASSIFIER@classifier-for-noun(đứa,con_gái) ] con_gái=daughter .
    having-something.5:
      say: S bọn_anh=we:bọn_anh+EXCLUSIVE | V không=not có=have@absence-with(không_có) | O ô_tô=car .
      not: không có > có không @negation-before-verb / không là @have-with(có) / không là có @word-not-needed(là)
    whose-it-is.1:
      say: S đây=this:đây | V là=be | C gia_đình=family [ của=of@possession-with(của) ] tôi=i>my .
      also:
        - C V S
        - C S ~V
      not: gia_đình của tôi > tôi gia_đình / của tôi gia_đình / tôi của gia_đình @owner-after-thing
    whose-it-is.2:
      say: S Omar=omar | V là=be | C chồng=husband [ của=of@possession-with(của) ] Sara=sara .
      also: C V S
      not: chồng của Sara > Sara của chồng / Sara chồng / của Sara chồng @owner-after-thing
    whose-it-is.3:
      say: S đây=this:đây | V có_phải=QUESTION@fixed-pair(có_phải,không) là=be | C ô=umbrella của=of@possession-with(của) anh=you:anh>your | X không=QUESTION ?
      also:
        - có phải đây là ô của anh không?
        - đây có phải ô của anh không?
        - ô của anh đây có phải không?
        - đây là ô của anh có phải không?
      not: ô của anh > anh của ô / của anh ô / anh ô @owner-after-thing
    whose-it-is.4:
      say: S mẹ=mother [ của=of@possession-with(của) ] cô_ấy=she>her | V là=be | C y_tá=nurse .
      not: mẹ của cô_ấy > cô_ấy mẹ / của cô_ấy mẹ / cô_ấy của mẹ @owner-after-thing
    whose-it-is.5:
      say: S bố_mẹ=parent [ của=of@possession-with(của) ] bọn_em=we:bọn_em>our | V có=have | O [ một=one ] trang_trại=farm .
    story.1:
      say: S Mia=mia | V tìm_thấy=find | O một=one bức=CLASSIFIER ảnh=photo | P trong=in cuốn=CLASSIFIER sách=book của=of ông_Silva=mr-silva .
    story.2:
      say: P trong=in ảnh=photo , | S một=one chàng_trai=man:chàng_trai trẻ=young | V ngồi=sit>be | Pb trên=on mô_tô=motorcycle .
    story.3:
      say: S đây=this:đây | V là=be | C con_trai=son ông=you:ông>your | X phải_không=QUESTION | Xb ạ=POLITE ?
    story.4:
      say: X không=no , | S đó=that | V là=be | C ông=i:ông@kin-term-as-pronoun(ông) | Xb đấy=EMPHASIS !
    story.5:
      say: S chiếc=CLASSIFIER mô_tô=motorcycle | V ở=be:ở | P trong=in ga_ra=garage của=of ông=i:ông>my , | L2 và=and | S2 ông=i:ông | V2 có=have | O2 chìa_khoá=key .
      clauses: 2=main
    story.6:
      say: T hôm_nay=today | S cháu=you:cháu | V có=have | O thời_gian=time | X không=QUESTION ?
    story.7:
      say: T buổi_chiều=afternoon , | S hàng_xóm=neighbor | V thấy=see | O Mia=mia và=and ông_Silva=mr-silva | P trên=on chiếc=CLASSIFIER mô_tô=motorcycle !
  questions:
    - Mia tìm thấy bức ảnh ở đâu? | Trong một cuốn sách. | Trong một cái túi. | Trong ga ra.
    - Chàng trai trong ảnh là ai? | Ông Silva. | Con trai ông Silva. | Chồng của Sara.

at-home:
  title: Ở nhà
  patterns:
    describing-things:
      name: Miêu tả sự vật
      shape:
        - S C
        - S rất C
        - S C quá !
      notes: adjective-is-verb complement-after-subject
    what-is-there:
      name: Nói ở đâu có gì
      shape:
        - P có S
        - P không có S
      notes: existence-with(có) place-first absence-with(không_có)
  sentences:
    describing-things.1:
      say: S [ căn=CLASSIFIER ] bếp=kitchen | C nhỏ=small@adjective-is-verb .
      notes: no-verb-be
      not: bếp nhỏ > bếp là nhỏ / bếp ở nhỏ @adjective-is-verb / nhỏ bếp @complement-after-subject
    describing-things.2:
      say: S nước=water | C lạnh=cold@adjective-is-verb .
      notes: no-verb-be
      not: lạnh > là lạnh / ở lạnh / lạnh là @adjective-is-verb
    describing-things.3:
      say: S nhà=house [ của=of ] ông=you:ông>your@polite-you(ông) | C đẹp=beautiful@adjective-is-verb quá=so-degree:quá !
      also:
        - nhà của ông quá đẹp!
        - nhà của ông đẹp!
        - nhà của ông quá là đẹp!
      not: ông đẹp > ông là đẹp / ông đẹp là @adjective-is-verb / em đẹp @polite-you(ông)
    describing-things.4:
      say: S khăn=towel | C [ có=QUESTION ] sạch=clean@adjective-is-verb | X không=QUESTION ?
    describing-things.5:
      say: S tôi=i | C rất=very mệt=tired@adjective-is-verb .
      not: rất mệt > là rất mệt @adjective-is-verb / mệt rất @word-before-word(rất,mệt) / rất mệt là @adjective-is-verb
      also: tôi rất là mệt.
    what-is-there.1:
      say: P trong=in vườn=garden | V có=exist@existence-with(có) | S [ một=one ] [ cái=CLASSIFIER ] cây=tree .
      also:
        - V S P
        - vườn có một cái cây.
      not: có một cái cây > một cái cây có @existing-thing-after-verb / có của một cái cây @word-not-needed(của) / có một con cây @classifier-for-noun(cái,cây)
    what-is-there.2:
      say: P trên=on kệ=shelf | V có=exist@existence-with(có) | S [ mấy=a-few:mấy cái=CLASSIFIER ] tách=cup .
      also:
        - V S P
        - trên kệ có mấy tách.
        - có mấy tách trên kệ.
    what-is-there.3:
      say: P trong=in phòng_tắm=bathroom | V có=exist@existence-with(có) | S vòi_sen=shower | X không=QUESTION ?
      also:
        - V S P X
        - phòng tắm có vòi sen không?
      not: có vòi_sen không > là vòi_sen không @existence-with(có) / có có vòi_sen không @word-not-needed(có) / có không vòi_sen @question-particle-last(không)
    what-is-there.4:
      say: P trong=in tủ_lạnh=fridge | V không=not>none có=exist@absence-with(không_có) | S sữa=milk .
      also:
        - V S P
        - tủ lạnh không có sữa.
        - S V P
      not: không có > có không @negation-before-verb / không là / là không @absence-with(không_có)
    what-is-there.5:
      say: V có=exist@existence-with(có) | S [ một=one ] con=CLASSIFIER chuột=mouse | P trong=in phòng=room [ của=of ] tôi=i>my !
      also:
        - P V S
        - có chuột trong phòng của tôi!
        - trong phòng của tôi có chuột!
        - phòng của tôi có một con chuột!
        - phòng của tôi có chuột!
      not: có một con chuột > có là một con chuột @word-not-needed(là) / có một chuột @classifier-needed(con) / có một cái chuột @classifier-for-noun(con,chuột)
    story.1:
      say: S căn_hộ=apartment của=of Mia=mia | C đẹp=nice | L2 nhưng=but | V2 không=not>none có=exist | S2 ghế=chair .
      clauses: 2=main
    story.2:
      say: S hôm_nay=today | V là=be | C sinh_nhật=birthday của=of cô_ấy=she>her , | L2 mà=but:mà>and | S2 cô_ấy=she | V2 ở=be:ở | M2 một_mình=alone .
      clauses: 2=main
    story.3:
      say: T buổi_tối=evening , | S cô_ấy=she | V nghe_thấy=hear | O tiếng_động=noise .
    story.4:
      say: V có=exist | S mấy=a-few:mấy người=people:người | P ở=at ngoài=outside-of:ngoài cửa=door !
    story.5:
      say: S họ=they | V là=be | C hàng_xóm=neighbor của=of cô_ấy=she>her .
    story.6:
      say: S Tom=tom | V mang=bring đến=DIRECTIONAL | O một=one cái=CLASSIFIER bánh_ngọt=cake , | L2 và=and | S2 mỗi_người=everyone:mỗi_người | V2 mang=bring | O2 một=one cái=CLASSIFIER ghế=chair .
      clauses: 2=main
    story.7:
      say: T bây_giờ=now | S căn_hộ=apartment | C đầy=full người=person , | L2 và=and | S2 Mia=mia | C2 rất=very vui=happy .
      clauses: 2=main
  questions:
    - Ai ở ngoài cửa? | Hàng xóm của Mia. | Bố mẹ của Mia. | Anh trai của Mia.
    - Mỗi người mang gì đến? | Một cái ghế. | Một cái tách. | Một cuốn sách.

food:
  title: Ăn uống
  patterns:
    liking-things:
      name: Nói mình thích gì
      shape:
        - S thích O
        - S rất thích O
      notes: like-with(thích) verb-takes-direct-object(thích)
    wanting-and-ordering:
      name: Nói điều mình muốn và gọi món
      shape:
        - S muốn V O
        - cho tôi O
      notes: want-with(muốn) request-with(làm_ơn) receiver-before-object
  sentences:
    liking-things.1:
      say: S tôi=i | V thích=like@like-with(thích) | O sô_cô_la=chocolate .
      not: tôi thích sô_cô_la > thích tôi sô_cô_la @subject-before-verb / tôi sô_cô_la thích @object-after-verb / tôi thích với sô_cô_la @verb-takes-direct-object(thích)
    liking-things.2:
      say: S [ em=you:em ] | V [ có=QUESTION ] thích=like@like-with(thích) | O phô_mai=cheese | X không=QUESTION ?
      also: V O X S
    liking-things.3:
      say: S con_gái=daughter [ của=of ] tôi=i>my | V không=not thích=like@like-with(thích) [ ăn=eat ] | O rau=vegetable .
      not: không thích ăn rau > không rau thích ăn @object-after-verb / không là thích ăn rau @word-not-needed(là) / không ăn thích rau @word-before-word(thích,ăn)
    liking-things.4:
      say: S bọn_chị=we:bọn_chị+EXCLUSIVE | V thích=like@like-with(thích) | O nhà_hàng=restaurant này=this@word-after-noun(này) .
      also: O S V
      not: thích nhà_hàng này > thích này nhà_hàng @word-after-noun(này) / nhà_hàng này thích @object-after-verb / thích với nhà_hàng này @verb-takes-direct-object(thích)
    liking-things.5:
      say: S bọn_trẻ=child:bọn_trẻ+PLURAL | V [ rất=very ] thích=like>love@like-with(thích) | O kem=ice-cream .
      not: rất thích kem > thích rất kem / thích kem rất @word-before-word(rất,thích) / rất kem thích @object-after-verb
    wanting-and-ordering.1:
      say: S tôi=i | V muốn=want@want-with(muốn) [ ăn=eat ] | O [ một=one ] [ cái=CLASSIFIER ] bánh_mì_kẹp=sandwich .
      not: muốn ăn > ăn muốn @word-before-word(muốn,ăn) / muốn với / muốn của @verb-takes-direct-object(muốn)
    wanting-and-ordering.2:
      say: S cô=you:cô | V [ có=QUESTION ] muốn=want@want-with(muốn) thêm=add | O đường=sugar | X không=QUESTION | Xb [ ạ=POLITE ] ?
      also:
        - cô có thêm đường không ạ?
        - cô có muốn đường không ạ?
        - V O X S Xb
    wanting-and-ordering.3:
      say: S cô_ấy=she | V không=not muốn=want@want-with(muốn) [ ăn=eat ] | O cơm=rice .
      not: không muốn ăn cơm > không ăn muốn cơm @word-before-word(muốn,ăn) / không cơm muốn ăn @object-after-verb / muốn không cơm @negation-before-verb
    wanting-and-ordering.4:
      say: X [ làm_ơn=please@request-with(làm_ơn) ] | V cho=give>want | R tôi=i | O [ một=one ] [ đĩa=plate ] salad=salad .
      also: V R O , X
      not: cho tôi một đĩa salad > cho một đĩa salad tôi @receiver-before-object / tôi một đĩa salad cho @verb-before-object / cho tôi đĩa một salad @word-before-word(một,đĩa)
    wanting-and-ordering.5:
      say: X [ làm_ơn=please@request-with(làm_ơn) ] | V cho=give>want | R chúng_tôi=we+EXCLUSIVE | O nước_ép=juice .
      also: V R O , X
      not: cho chúng_tôi nước_ép > cho nước_ép chúng_tôi @receiver-before-object / chúng_tôi nước_ép cho @verb-before-object / cho chúng_ta nước_ép @inclusive-we(chúng_ta,chúng_tôi)
    story.1:
      say: S Sara=sara | C đói=hungry | L2 và=and | V2 muốn=want ăn=eat | O2 súp=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V nấu=cook , | L2 nhưng=but | S2 món=CLASSIFIER súp=soup của=of anh_ấy=he>his | C2 rất=very mặn=salty .
      clauses: 2=main
    story.3:
      say: S em=you:em | V có=QUESTION thích=like | O món=CLASSIFIER súp=soup của=of anh=i:anh>my | X không=QUESTION ?
    story.4:
      say: S em=i:em | V thích=like | O cái=CLASSIFIER bát=bowl .
    story.5:
      say: S Omar=omar | V nếm=taste-verb | O súp=soup | L2 rồi=then:rồi>and | V2 gọi_điện=call | R2 cho=to:cho một=one nhà_hàng=restaurant .
      clauses: 2=main
    story.6:
      say: X làm_ơn=please | V cho=give>want | R chúng_tôi=we | O một=one cái=CLASSIFIER pizza=pizza .
    story.7:
      say: S người_phục_vụ=waiter | V đã=PAST biết=know | O địa_chỉ=address của=of họ=they>their | X rồi=already .
  questions:
    - Sara thích gì? | Cái bát. | Món súp. | Bánh mì.
    - Omar gọi món gì? | Pizza. | Salad. | Cơm.

shopping:
  title: Mua sắm
  patterns:
    what-kind:
      name: Nêu đặc điểm
      shape: S V O
      notes: adjective-after-noun
      forms:
        - giày → giày mới
        - chiếc váy → chiếc váy đỏ
    counting-and-amounts:
      name: Đếm và nói về số lượng
      shape:
        - S V ba quả O
        - S V nhiều O
      notes: classifier-needed(quả) classifier-for-noun(quả,cà_chua) word-before-noun(nhiều)
      forms:
        - táo → ba quả táo
        - mèo → hai con mèo
        - ghế → một cái ghế
  sentences:
    what-kind.1:
      say: S tôi=i | V muốn=want [ mua=buy ] | O [ một=one ] [ chiếc=CLASSIFIER ] áo_sơ_mi=shirt trắng=white@adjective-after-noun .
      not: chiếc áo_sơ_mi trắng > chiếc trắng áo_sơ_mi / trắng chiếc áo_sơ_mi @adjective-after-noun / chiếc áo_sơ_mi của trắng @word-not-needed(của)
    what-kind.2:
      say: S Nina=nina | V cần=need | O giày=shoe mới=new@adjective-after-noun .
      not: giày mới > mới giày @adjective-after-noun / giày là mới @word-not-needed(là) / giày của mới @word-not-needed(của)
    what-kind.3:
      say: S anh=you:anh@polite-you(anh) | V có=have | O [ cái=CLASSIFIER ] hộp=box to=big@adjective-after-noun [ nào=any:nào ] | X không=QUESTION ?
      also:
        - anh có cái hộp nào to không?
        - V O X S
    what-kind.4:
      say: S cô_ấy=she | V thích=like | O [ chiếc=CLASSIFIER ] váy=dress đỏ=red@adjective-after-noun .
      not: chiếc váy đỏ > chiếc đỏ váy / đỏ chiếc váy @adjective-after-noun / váy chiếc đỏ @word-before-noun(chiếc)
    what-kind.5:
      say: S đó=that | V là=be | C [ một=one ] mức_giá=price:mức_giá tốt=good@adjective-after-noun .
      also:
        - mức giá đó tốt.
        - mức giá đó là tốt.
    counting-and-amounts.1:
      say: S Tom=tom | V mua=buy | O ba=three quả=CLASSIFIER@classifier-for-noun(quả,cà_chua) cà_chua=tomato .
      not: ba quả cà_chua > ba con cà_chua @classifier-for-noun(quả,cà_chua) / ba cà_chua @classifier-needed(quả) / quả ba cà_chua @word-before-word(ba,quả)
    counting-and-amounts.2:
      say: S chúng_ta=we:chúng_ta+INCLUSIVE | V cần=need | O sáu=six [ quả=CLASSIFIER@classifier-for-noun(quả,trứng) ] trứng=egg .
      not: sáu quả trứng > sáu con trứng @classifier-for-noun(quả,trứng) / sáu trứng quả @word-before-noun(quả) / quả trứng sáu @word-before-word(sáu,quả)
    counting-and-amounts.3:
      say: S [ chị=you:chị ] | V cho=give>want | R tôi=i | O hai=two chai=bottle@classifier-for-noun(chai,nước) nước=water .
      also: V R O , S
      not: hai chai nước > hai chai của nước @word-not-needed(của) / hai nước chai @word-before-noun(chai) / chai hai nước @word-before-word(hai,chai)
    counting-and-amounts.4:
      say: P trên=on phố=street này=this | V có=exist | S nhiều=many@word-before-noun(nhiều) cửa_hàng=store .
      also:
        - V S P
        - phố này có nhiều cửa hàng.
        - phố này nhiều cửa hàng.
        - P S ~V
    counting-and-amounts.5:
      say: S tôi=i | V có=have | O một_ít=a-little@word-before-noun(một_ít) tiền=money .
      not: một_ít tiền > tiền một_ít @word-before-noun(một_ít) / một_ít của tiền @word-not-needed(của) / một_ít cái tiền @word-not-needed(cái)
    story.1:
      say: S Leo=leo | V muốn=want mua=buy | O một=one chiếc=CLASSIFIER áo_khoác=coat mới=new .
    story.2:
      say: S anh_ấy=he và=and Mia=mia | V đang=PROGRESSIVE ở=be:ở | P trong=in một=one cửa_hàng=store đắt_tiền=expensive:đắt_tiền .
    story.3:
      say: S Leo=leo | V mặc_thử=try-on | O năm=five chiếc=CLASSIFIER áo_khoác=coat đen=black và=and bốn=four chiếc=CLASSIFIER áo_khoác=coat xanh_dương=blue .
    story.4:
      say: S anh_ấy=he | V không=not thích=like | O những=PLURAL@plural-with(những) chiếc=CLASSIFIER áo_khoác=coat này=this .
    story.5:
      say: T sau_đó=then , | S anh_ấy=he | V thấy=see | O một=one chiếc=CLASSIFIER áo_khoác=coat nâu=brown | P trên=on ghế=chair .
    story.6:
      say: S anh=i:anh | V muốn=want mua=buy | O chiếc=CLASSIFIER áo_khoác=coat đẹp=beautiful này=this !
    story.7:
      say: X@address-first anh_Leo=leo ơi=VOCATIVE , | S đó=that | V là=be | C áo_khoác=coat cũ=old của=of anh=you:anh>your | Xb mà=EMPHASIS .
  questions:
    - Leo mặc thử mấy chiếc áo khoác đen? | Năm chiếc. | Bốn chiếc. | Hai chiếc.
    - Leo thích chiếc áo khoác nào? | Áo khoác cũ của anh ấy. | Một chiếc màu xanh dương. | Áo khoác của Mia.

getting-to-know-you:
  title: Làm quen
  patterns:
    asking-what-who:
      name: Hỏi về người và vật
      shape:
        - S V gì ?
        - S là ai ?
        - ai V O ?
      notes: question-word-in-place
    asking-where-when:
      name: Hỏi về nơi chốn và thời gian
      shape:
        - S V ở đâu ?
        - khi nào S V ?
      notes: question-word-in-place time-first
  sentences:
    asking-what-who.1:
      say: S em=you:em | V học=study | O gì=what@question-word-in-place ?
      not: em học gì > gì em học / em gì học / gì học em @question-word-in-place
    asking-what-who.2:
      say: A@topic-first cháu=you:cháu>your@kin-term-as-pronoun(cháu) | S tên=name | V [ là=be ] | C gì=what@question-word-in-place ?
      also: S A V C
      not: cháu tên là gì > gì là tên cháu / gì cháu tên là @question-word-in-place / cháu tên là ai @word-for-this-sense(gì,ai)
    asking-what-who.3:
      say: S [ người=CLASSIFIER ] phụ_nữ=woman cao=tall kia=that:kia | V là=be | C ai=who@question-word-in-place ?
      also: C V S
    asking-what-who.4:
      say: S từ=word này=this | V có_nghĩa=mean [ là=be ] | C gì=what@question-word-in-place ?
      not: có_nghĩa là gì > gì có_nghĩa là / có_nghĩa gì là @question-word-in-place / có_nghĩa là ai @word-for-this-sense(gì,ai)
    asking-what-who.5:
      say: S ai=who@question-word-in-place | V có=have | O câu_hỏi=question ?
    asking-where-when.1:
      say: S chị=you:chị@kin-term-as-pronoun(chị) | V sống=live | P ở_đâu=where@question-word-in-place ?
      not: chị sống ở_đâu > ở_đâu chị sống / ở_đâu sống chị / chị ở_đâu sống @question-word-in-place
    asking-where-when.2:
      say: T khi_nào=when | S bữa_tiệc=party | V bắt_đầu=start ?
      also: S (T V)
    asking-where-when.3:
      say: S nhà_vệ_sinh=restroom | V [ ở=be:ở ] | P đâu=where:đâu@question-word-in-place ?
      not: ở đâu > đâu ở @question-word-in-place / ở nào @word-for-this-sense(đâu,nào) / ở đâu không @word-not-needed(không)
    asking-where-when.4:
      say: T khi_nào=when | S thư_viện=library | V đóng_cửa=close:đóng_cửa ?
      also: S (T V)
      not: khi_nào > khi @word-for-this-sense(khi_nào,khi) / ở khi_nào @word-not-needed(ở) / khi_nào không @word-not-needed(không)
    asking-where-when.5:
      say: S khách=guest [ của=of ] chúng_ta=we:chúng_ta+INCLUSIVE>our | V [ ở=be:ở ] | P đâu=where:đâu@question-word-in-place ?
      not: ở đâu > đâu ở @question-word-in-place / ở gì @word-for-this-sense(đâu,gì) / ở đâu không @word-not-needed(không)
    story.1:
      say: P trên=on tàu_hoả=train , | S Leo=leo | V nói_chuyện=talk | M với=with một=one người=CLASSIFIER phụ_nữ=woman .
    story.2:
      say: S cô=you:cô | V làm_việc=work | P ở_đâu=where | X ạ=POLITE ?
    story.3:
      say: S cô=i:cô@kin-term-as-pronoun(cô) | V làm_việc=work | P ở=at>in một=one văn_phòng=office | Pb gần=near cây=CLASSIFIER cầu=bridge cũ=old .
    story.4:
      say: S em_gái=younger-sister cháu=i:cháu>my | X cũng=also | V làm_việc=work | P ở_đó=there , | L2 và=and | S2 sếp=boss của=of em_ấy=she:em_ấy>her | C2 nghiêm_khắc=strict lắm=very:lắm !
      clauses: 2=main
    story.5:
      say: A@topic-first em_gái=younger-sister cháu=you:cháu>your | S tên=name | V là=be | C gì=what ?
    story.6:
      say: A@topic-first em_ấy=she:em_ấy>her | S tên=name | V là=be | C Mia=mia | X ạ=POLITE .
    story.7:
      say: S cô=i:cô | V chính=EMPHASIS là=be | C người=CLASSIFIER sếp=boss rất=very nghiêm_khắc=strict của=of Mia=mia>her | X đây=EMPHASIS .
  questions:
    - Văn phòng ở đâu? | Gần cây cầu. | Gần thư viện. | Gần khách sạn.
    - Người phụ nữ trên tàu là ai? | Sếp của Mia. | Bác sĩ của Mia. | Hàng xóm của Mia.

in-town:
  title: Ra phố
  patterns:
    going-and-coming:
      name: Nơi đi và nơi đến
      shape:
        - S đi P
        - S V từ … đến …
      notes: place-after-verb destination-marker(đến) source-marker(từ)
    giving-instructions:
      name: Chỉ dẫn và yêu cầu
      shape:
        - S V O nhé
        - S V O đi
        - đừng V O
      notes: request-with(nhé) particle-last(đi) negative-command-with(đừng)
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V đi=go | P đến=to@destination-marker(đến) chợ=market .
      also:
        - Tom đi chợ.
        - Tom đến chợ.
      not: đi đến chợ > chợ đi đến @place-after-verb / đi chợ đến @word-before-noun(đến) / đi cho chợ @destination-marker(đến)
    going-and-coming.2:
      say: S [ chuyến=CLASSIFIER ] tàu_hoả=train này=this | V đến=come | P từ=from@source-marker(từ) Paris=paris .
      also:
        - S P V
        - S P ~V
      not: đến từ Paris > đến Paris từ / Paris từ đến @word-before-noun(từ) / đến của Paris @source-marker(từ)
    going-and-coming.3:
      say: S xe_buýt=bus này=this | V [ có=QUESTION ] đi=go | P đến=to@destination-marker(đến) sân_bay=airport | X không=QUESTION ?
      also:
        - xe buýt này có đi sân bay không?
        - xe buýt này có đến sân bay không?
    going-and-coming.4:
      say: S bọn_chị=we:bọn_chị+EXCLUSIVE | V đi=go | P ra=out>to@destination-marker(ra) bãi_biển=beach | T [ vào=on:vào ] thứ_Bảy=saturday .
      also:
        - (S T) V P
        - (S T) P ~V
        - S P T ~V
        - bọn chị đi bãi biển vào thứ Bảy.
        - vào thứ Bảy bọn chị đi bãi biển.
    going-and-coming.5:
      say: S tôi=i | V đi_bộ=walk | P từ=from@source-marker(từ) nhà_ga=station | Pb đến=to@destination-marker(đến) văn_phòng=office .
      also:
        - S V Pb P
        - (P , S / S P) V Pb
        - P Pb , S V
      not: từ nhà_ga đến văn_phòng > nhà_ga từ văn_phòng đến @word-before-noun(từ) / của nhà_ga đến văn_phòng @source-marker(từ) / từ nhà_ga văn_phòng đến @word-before-noun(đến)
    giving-instructions.1:
      say: S [ cháu=you:cháu ] | V mở=open | O cửa=door | M giúp=help>please cô=i:cô | X nhé=SOFTENER@request-with(nhé) .
      also:
        - S M V O X
        - S V M O X
        - S V O M ~X
        - S V O X ~M
        - S (V M O / M V O) ~X
        - (V (O M) / M V O) (X S)
        - V O (X S) ~M
        - cháu mở cửa giúp nhé.
      not: mở cửa giúp cô nhé > cửa mở giúp cô nhé @object-after-verb / nhé mở cửa giúp cô / mở nhé cửa giúp cô @particle-last(nhé)
    giving-instructions.2:
      say: S [ anh=you:anh ] | V rẽ=turn | P phải=right-direction:phải | Pb ở=at góc_phố=corner | X nhé=SOFTENER@request-with(nhé) .
      also:
        - Pb , S V P X
        - V P Pb (S X)
        - (S V P Pb / Pb , S V P) ~X
        - Pb , V P (S X)
      not: rẽ phải ở góc_phố > rẽ ở phải góc_phố @fixed-expression(rẽ_phải) / rẽ phải góc_phố ở @word-before-noun(ở) / rẽ phải lúc góc_phố @place-marker(ở)
    giving-instructions.3:
      say: S [ anh=you:anh ] | V nhìn=look | O [ vào=into>at ] bản_đồ=map | X đi=IMPERATIVE@particle-last(đi) .
      also:
        - V O X S
        - S V O ~X
    giving-instructions.4:
      say: S [ anh=you:anh ] | V đừng=not:đừng+IMPERATIVE@negative-command-with(đừng) quên=forget | O vé=ticket | X nhé=SOFTENER !
      also:
        - V O (S X)
        - S V O ~X
      not: đừng quên vé > quên đừng vé / quên vé đừng @negation-before-verb / đừng vé quên @object-after-verb
    giving-instructions.5:
      say: S [ các_anh_chị=you-plural:các_anh_chị ] | X vui_lòng=please:vui_lòng@request-with(vui_lòng) | V đợi=wait | P ở_đây=here .
      also:
        - S X P V
        - X S V P
      not: vui_lòng đợi ở_đây > đợi vui_lòng ở_đây / đợi ở_đây vui_lòng @courtesy-before-verb / vui_lòng là đợi ở_đây @word-not-needed(là)
    story.1:
      say: S Mia=mia | V đi=go | P công_viên=park | M với=with con=CLASSIFIER chó=dog của=of Tom=tom .
    story.2:
      say: S cô_ấy=she | V quên=forget | O đường=way-route:đường về=return:về nhà=home | L2 nên=so>and | V2 gọi_điện=call | R2 cho=to:cho Tom=tom .
      clauses: 2=main
    story.3:
      say: V đừng=not:đừng+IMPERATIVE lo=worry , | S2 em=you:em | V2 cứ=IMPERATIVE đi_theo=follow | O2 con=CLASSIFIER chó=dog .
      clauses: 2=main
    story.4:
      say: S con=CLASSIFIER chó=dog | V chạy=run | P từ=from công_viên=park | Pb đến=to chợ=market .
    story.5:
      say: P ở_đó=there , | S con=CLASSIFIER chó=dog | V ngồi=sit | Vb nhìn=look | O một=one khúc=CLASSIFIER xương=bone to=big .
    story.6:
      say: S Mia=mia | V đợi=wait | T@duration-after-verb mười=ten phút=minute | L2 rồi=then:rồi | V2 mua=buy | O2 khúc=CLASSIFIER xương=bone .
      clauses: 2=main
    story.7:
      say: T bây_giờ=now thì=TOPIC | S con=CLASSIFIER chó=dog | V nhớ=remember | O đường=way-route:đường về=return:về nhà=home | X rồi=CHANGE_OF_STATE !
  questions:
    - Con chó chạy đến đâu? | Đến chợ. | Đến nhà ga. | Đến bãi biển.
    - Mia mua gì? | Một khúc xương. | Một tấm bản đồ. | Một tấm vé.

free-time:
  title: Thời gian rảnh
  patterns:
    being-able:
      name: Nói về khả năng
      shape:
        - S biết V O
        - S có thể V O
      notes: ability-with(biết) skill-or-possibility(biết,có_thể)
      forms:
        - biết bơi → không biết bơi
    how-often:
      name: Nói về tần suất
      shape:
        - S thường V O
        - S V O mỗi ngày
      notes: frequency-before-verb word-before-noun(mỗi)
  sentences:
    being-able.1:
      say: S tôi=i | V biết=know>can@skill-or-possibility(biết,có_thể) bơi=swim .
      not: biết bơi > bơi biết @word-before-word(biết,bơi) / biết để bơi @word-not-needed(để) / là biết bơi @word-not-needed(là)
    being-able.2:
      say: S Omar=omar | V biết=know>can@ability-with(biết) chơi=play-music | O ghi_ta=guitar .
      not: biết chơi ghi_ta > chơi biết ghi_ta / chơi ghi_ta biết @word-before-word(biết,chơi) / biết ghi_ta chơi @object-after-verb
    being-able.3:
      say: S [ anh=you:anh ] | V [ có=QUESTION ] biết=know>can@ability-with(biết) khiêu_vũ=dance | X không=QUESTION ?
      also: V X S
    being-able.4:
      say: S bố=father [ của=of ] tôi=i>my | V không=not biết=know>can@ability-with(biết) hát=sing .
      not: không biết hát > biết không hát @negation-before-verb / không hát biết @word-before-word(biết,hát) / không biết để hát @word-not-needed(để)
    being-able.5:
      say: T ngày_mai=tomorrow | S bọn_em=we:bọn_em+EXCLUSIVE | V có_thể=can@skill-or-possibility(biết,có_thể) đến=come .
      also: S (T V)
      not: có_thể đến > biết đến @skill-or-possibility(biết,có_thể) / đến có_thể @word-before-word(có_thể,đến) / có_thể để đến @word-not-needed(để)
    how-often.1:
      say: S Leo=leo | T thường=often@frequency-before-verb | V đi_du_lịch=travel .
      not: Leo thường đi_du_lịch > đi_du_lịch thường Leo / thường đi_du_lịch Leo @subject-before-verb / Leo mỗi đi_du_lịch @word-for-this-sense(thường,mỗi)
    how-often.2:
      say: S tôi=i | V đọc=read [ sách=book ] | T mỗi=every@word-before-noun(mỗi) ngày=day .
      also: (S T) V
      not: mỗi ngày > ngày mỗi @word-before-noun(mỗi) / ở mỗi ngày @word-not-needed(ở) / mỗi cái ngày @word-not-needed(cái)
    how-often.3:
      say: T thỉnh_thoảng=sometimes@frequency-before-verb | S bọn_anh=we:bọn_anh+EXCLUSIVE | V xem=watch | O phim=movie cũ=old .
      also: S T V O
    how-often.4:
      say: S cô_ấy=she | T luôn=always@frequency-before-verb | V nghe=listen | O nhạc=music | P trong=in ô_tô=car .
      also: P , S T V O
      not: cô_ấy luôn nghe nhạc > luôn cô_ấy nghe nhạc @time-after-subject / cô_ấy luôn nhạc nghe @object-after-verb / cô_ấy luôn nghe cho nhạc @verb-takes-direct-object(nghe)
    how-often.5:
      say: S họ=they | V chơi=play | O quần_vợt=tennis | T mỗi=every@word-before-noun(mỗi) tuần=week | Tb một_lần=once .
      also:
        - S V O Tb T
        - (S T) V O Tb
        - T Tb , S V O
        - S T Tb V O
        - Tb T , S V O
      not: mỗi tuần một_lần > tuần mỗi một_lần / một_lần tuần mỗi @word-before-noun(mỗi) / một_lần của mỗi tuần @word-not-needed(của)
    story.1:
      say: S Nina=nina | T thường=often | V đi=go | P ra=out>to sông=river , | L2 nhưng=but | S2 cô_ấy=she | V2 không=not biết=know>can bơi=swim .
      clauses: 2=main
    story.2:
      say: S ông_Silva=mr-silva | V bơi=swim | P ở_đó=there | T mỗi=every buổi_sáng=morning .
    story.3:
      say: S ông=you:ông | V dạy=teach | O cháu=i:cháu | Vb@helper-after-verb được=can:được | X không=QUESTION | Xb ạ=POLITE ?
    story.4:
      say: X được=yes:được , | L nhưng=but | S ông=i:ông | Xb cũng=also | V cần=need | O người=person giúp=help>help-noun , | S2 ông=i:ông | V2 không=not biết=know>can gửi=send | O2 ảnh=photo .
      clauses: 2=main
    story.5:
      say: T thứ_Bảy=saturday nào=which>every@fixed-pair(nào,cũng) | S họ=they | X cũng=also | V luyện_tập=practice-verb | M cùng_nhau=together .
    story.6:
      say: T bây_giờ=now | S Nina=nina | V biết=know>can bơi=swim | X rồi=CHANGE_OF_STATE .
    story.7:
      say: L còn=and:còn | S ông_Silva=mr-silva | T mỗi=every ngày=day | V gửi=send | O hai_mươi=twenty bức=CLASSIFIER ảnh=photo con=CLASSIFIER mèo=cat của=of mình=self>his !
  questions:
    - Nina và ông Silva luyện tập cùng nhau vào lúc nào? | Mỗi thứ Bảy. | Mỗi buổi sáng. | Mỗi Chủ nhật.
    - Trong ảnh của ông Silva có gì? | Con mèo của ông. | Khu vườn của ông. | Dòng sông.
