understatement:
  title: Nói giảm
  patterns:
    double-negative:
      name: Khẳng định bằng hai lần phủ định
      shape:
        - S không phải là không V
        - S không thể không V
      notes: double-negative negation-with(không_phải)
    dry-irony:
      name: Mỉa mai nhẹ nhàng
      shape:
        - S khó mà gọi là C
        - S chẳng C chút nào
      notes: understatement-with(khó_mà) fixed-pair(chẳng,chút_nào)
  sentences:
    double-negative.1:
      say: S2 giá_cả=price:giá_cả | V2 biến_động=fluctuate | T2 [ vào=at:vào ] thời_điểm=time:thời_điểm này=this trong=in năm=year | V không_phải=not:không_phải@double-negative [ là=be ] | C [ chuyện=matter:chuyện ] bất_thường=unusual .
      clauses: 2=S
      also:
        - (T2 , S2 V2 V C / S2 T2 V2 V C / S2 V2 V C T2)
        - chuyện giá cả biến động vào thời điểm này trong năm không phải là bất thường.
        - V2 S2 (T2 V-C)
        - vào thời điểm này trong năm, chuyện giá cả biến động không phải là bất thường.
        - T2 , V2 S2 V C
        - giá cả biến động ở thời điểm này trong năm không phải là chuyện bất thường.
        - ở thời điểm này trong năm, giá cả biến động không phải là chuyện bất thường.
        - chuyện giá cả biến động ở thời điểm này trong năm không phải là bất thường.
      not: không_phải là > là không_phải @negation-before-verb / đừng là @word-for-this-sense(không_phải,đừng) / không_phải ở @be-for-identity(là)
    double-negative.2:
      say: S đề_xuất=proposal của=of cháu=you:cháu>your | X@negation-before-verb không_phải=not:không_phải@double-negative [ là=be ] | V không_có=without:không_có | O ưu_điểm=merit , | L2 nhưng=but | V2 cần=need | O2 [ một=one ] ngân_sách=budget thực_tế=realistic hơn=more .
      clauses: 2=main
      also:
        - X S V O , L2 V2 O2
        - đề xuất của cháu không phải là không có ưu điểm, nhưng ngân sách cần thực tế hơn.
      not: không_phải là không_có > không không_có @word-for-this-sense(không_phải,không) / không_có là không_phải @word-before-word(không_phải,không_có) / đừng là không_có @word-for-this-sense(không_phải,đừng)
    double-negative.3:
      say: T ngay_cả=even bây_giờ=now , | S việc_hoà_giải=reconciliation giữa=between hai=two gia_đình=family | X [ cũng=also ] | V không_phải=not:không_phải@double-negative [ là=be ] | C không_thể=impossible .
      also:
        - S X V C , T
        - S , T , X V C
    double-negative.4:
      say: S tôi=i | V không_thể=can:không_thể+not nói=say | L2 [ rằng=that-clause ] | S2 [ mình=self>i ] | V2 không=not>none@double-negative hoài_niệm=nostalgia | O2 [ về=about>for ] [ những=PLURAL ] năm_tháng=year:năm_tháng sinh_viên=student .
      clauses: 2=O
      also: V L2 S V2 O2 ~S2
    double-negative.5:
      say: S chúng_tôi=we | X@negation-before-verb không_phải=not:không_phải@double-negative [ là=be ] | V không=not biết=know>unaware | O [ những=PLURAL ] rủi_ro=risk của=of [ một=one ] hành_trình=journey gian_nan=arduous như_vậy=such .
      also:
        - X S V O
        - O , (S X) V
        - chúng tôi không phải là không biết rủi ro của những hành trình gian nan như vậy.
      not: không_phải là không biết > không không biết @word-for-this-sense(không_phải,không) / không_phải là biết không @negation-before-verb / không_phải là đừng biết @word-for-this-sense(không,đừng)
    dry-irony.1:
      say: V2 mất=lose | O2 ba=three cái=CLASSIFIER ô=umbrella | T2 trong=in một=one tuần=week | L@correlative-opens-main(thì) [ thì=then:thì ] | X khó_mà=hardly-ironic@understatement-with(khó_mà) | V [ coi=consider-regard ] là=be | C bằng_chứng=proof của=of [ một=one ] trí_nhớ=memory siêu_phàm=infallible:siêu_phàm .
      clauses: 2=S
      also:
        - T2 V2 O2 L X V C
        - một tuần mất ba cái ô thì khó mà coi là bằng chứng của một trí nhớ siêu phàm.
        - mất ba cái ô trong một tuần thì khó mà coi là một bằng chứng của trí nhớ siêu phàm.
      not: khó_mà coi là > coi là khó_mà / coi khó_mà là @adverb-before-verb / khó_khăn coi là @word-for-this-sense(khó_mà,khó_khăn)
    dry-irony.2:
      say: S khách_sạn=hotel của=of chúng_tôi=we>our , | V2 nằm=lie | P2 giữa=between sân_bay=airport và=and đường_cao_tốc=highway , | C chẳng_hề=anything-but@negation-with(chẳng_hề) yên_bình=tranquil [ chút_nào=EMPHASIS ] .
      clauses: 2=in-S
      also:
        - V2 P2 , S C
        - S P2 C ~V2
        - khách sạn của chúng tôi, nằm giữa đường cao tốc và sân bay, chẳng hề yên bình chút nào.
        - khách sạn nằm giữa sân bay và đường cao tốc của chúng tôi chẳng hề yên bình chút nào.
        - khách sạn giữa sân bay và đường cao tốc của chúng tôi chẳng hề yên bình chút nào.
        - khách sạn chúng tôi, nằm giữa sân bay và đường cao tốc, chẳng hề yên bình chút nào.
        - nằm giữa đường cao tốc và sân bay, khách sạn của chúng tôi chẳng hề yên bình chút nào.
      not: chẳng_hề yên_bình chút_nào > yên_bình chẳng_hề chút_nào @word-before-word(chẳng_hề,yên_bình) / chút_nào yên_bình chẳng_hề @word-before-word(chẳng_hề,chút_nào) / rất yên_bình chút_nào @fixed-pair(chẳng_hề,chút_nào)
    dry-irony.3:
      say: M xét_theo=judging-by tin_nhắn=message của=of anh=you:anh>your [ thì=TOPIC ] | S sự_ngắn_gọn=brevity | X@negation-before-verb không_hẳn=not+exactly@understatement-with(không_hẳn) | V là=be | C thế_mạnh=strong-point lớn=great-degree nhất=most của=of anh=you:anh>your .
      also:
        - M C X V S
        - xét theo tin nhắn thì sự ngắn gọn không hẳn là thế mạnh lớn nhất của anh.
        - sự ngắn gọn không hẳn là thế mạnh lớn nhất của anh, xét theo tin nhắn của anh.
        - xét theo tin nhắn của anh thì sự ngắn gọn không hẳn là thế mạnh lớn nhất.
    dry-irony.4:
      say: S hai=two củ=CLASSIFIER cà_rốt=carrot và=and một=one củ=CLASSIFIER khoai_tây=potato nguội=cold:nguội [ thì=TOPIC ] | X khó_mà=hardly-ironic@understatement-with(khó_mà) | V [ gọi=call-name ] là=be | C bữa_tối=dinner thịnh_soạn=opulent .
      also:
        - một củ khoai tây nguội và hai củ cà rốt thì khó mà gọi là bữa tối thịnh soạn.
        - hai củ cà rốt và củ khoai tây nguội thì khó mà gọi là một bữa tối thịnh soạn.
      not: khó_mà gọi là > gọi là khó_mà / gọi khó_mà là @adverb-before-verb / khó_khăn gọi là @word-for-this-sense(khó_mà,khó_khăn)
    dry-irony.5:
      say: S lời_giải_thích=explanation đầy=full thuật_ngữ=jargon kỹ_thuật=technical của=of cô_ấy=she>her | C chẳng_hề=anything-but@negation-with(chẳng_hề) hữu_ích=helpful | E cho=for>to người_mới_học=beginner .
      also:
        - lời giải thích của cô ấy, đầy thuật ngữ kỹ thuật, chẳng hề hữu ích cho người mới học.
        - đầy thuật ngữ kỹ thuật, lời giải thích của cô ấy chẳng hề hữu ích cho người mới học.
    story.1:
      say: T sau=after nhiều=many giờ=hour cặm_cụi=painstaking , | S Omar=omar | V bưng_ra=serve:bưng_ra | R cho=for Sara=sara | O một=one chiếc=CLASSIFIER bánh=cake:bánh sinh_nhật=birthday đen_sì=black+completely .
    story.2:
      say: X khó_mà=hardly-ironic | V gọi=call-name là=be | C kiệt_tác=masterpiece , | L2 nhưng=but | S2 phần_giữa=middle | X2@negation-before-verb cũng=also không_hẳn=not+entirely là=be | V2 không_có=without:không_có | O2 hương_vị=flavor .
      clauses: 2=main
    story.3:
      say: M ấm_ức=indignant:ấm_ức , | S Omar=omar | V cố=try | Vb cắt=cut | O một=one lát=slice , | L2 và=and | S2 con=CLASSIFIER dao=knife | V2 gãy=break-intransitive .
      clauses: 2=main
    story.4:
      say: T rồi=then:rồi | S Tom=tom | V đến=arrive | M với=with một=one chiếc=CLASSIFIER bánh=cake:bánh không_chê_vào_đâu_được=impeccable , | L2 do=by:do+RELATIVE | S2 Sara=sara | V2 đặt=order | T2 từ=from một=one tuần=week trước=beforehand .
      clauses: 2=in-M
    story.5:
      say: X@address-first anh=you:anh yêu=love>dear ạ=VOCATIVE , | T sau=after mười=ten năm=year hôn_nhân=marriage , | S thảm_hoạ=calamity này=this | C cũng=also không=not hoàn_toàn=wholly bất_ngờ=unexpected .
  questions:
    - Chuyện gì xảy ra khi Omar cố cắt một lát bánh? | Con dao bị gãy. | Cái đĩa bị rơi. | Anh bị đứt tay.
    - Vì sao Tom mang bánh đến? | Vì Sara đã đặt trước. | Vì Omar gọi điện cầu cứu. | Vì nhà hàng còn thừa bánh.

speeches:
  title: Diễn thuyết
  patterns:
    rhetorical-question:
      name: Câu hỏi tu từ
      shape:
        - ai mà chưa từng V O ?
        - làm sao S có thể V O ?
        - chẳng lẽ S V O sao ?
      notes: rhetorical-question
    balanced-opposites:
      name: Hai vế đối nhau
      shape:
        - S C , còn S C
        - S V không phải để V mà để V
      notes: parallel-halves whereas-with(còn) fixed-pair(không_phải,mà)
  sentences:
    rhetorical-question.1:
      say: P trong=in>among chúng_ta=we:chúng_ta , | S ai=who@rhetorical-question | X [ mà=LINKER ] | T chưa_từng=never:chưa_từng | V đầu_hàng=succumb | O [ trước=in-front:trước>to ] cám_dỗ=temptation | V2 trì_hoãn=postpone:trì_hoãn | O2 [ một=one ] nhiệm_vụ=task khó=difficult ?
      clauses: 2=in-O
      also: S P X T V O V2 O2
      not: ai mà chưa_từng > mà ai chưa_từng @word-before-word(ai,mà) / gì mà chưa_từng @word-for-this-sense(ai,gì) / ai mà chưa_từng đã @word-not-needed(đã)
    rhetorical-question.2:
      say: S hậu_thế=posterity | V sẽ=FUTURE nghĩ=think | O gì=what@rhetorical-question | M về=about chúng_ta=we:chúng_ta | L2 nếu=if | S2 chúng_ta=we:chúng_ta | V2 phung_phí=squander | O2 mọi_thứ=everything | S3 [ mình=self>we ] | V3 [ được=get:được ] thừa_hưởng=inherit ?
      clauses: 3=in-O2
      also:
        - L2 S2 V2 O2 S3 V3 , S V O M
        - hậu thế sẽ nghĩ gì về chúng ta nếu chúng ta phung phí mọi thứ mình thừa hưởng được?
        - nếu chúng ta phung phí mọi thứ mình thừa hưởng được, hậu thế sẽ nghĩ gì về chúng ta?
      not: hậu_thế sẽ nghĩ gì > gì hậu_thế sẽ nghĩ / gì sẽ hậu_thế nghĩ @question-word-in-place / hậu_thế sẽ nghĩ nào @word-for-this-sense(gì,nào)
    rhetorical-question.3:
      say: S tài_năng=talent lớn=great-degree | V có=have>be | O ích_lợi=use-benefit gì=what@rhetorical-question | L2 nếu=if | V2 thiếu=lack>without | O2 sự_bền_bỉ=tenacity | L3 [ để=so-that ] | V3 hoàn_thành=finish | O3 công_việc=work-noun ?
      clauses: 3=under-2
      also:
        - L2 V2 O2 L3 V3 O3 , S V O
        - (S L2) V2 O2 L3 V3 O3 V O
        - (V2 O2 L3 V3 O3 , S / S V2 O2 L3 V3 O3) V O ~L2
        - S O L2 V2 O2 L3 V3 O3 ~V
    rhetorical-question.4:
      say: M làm_sao=how:làm_sao@rhetorical-question | S tôi=i | V có_thể=can dung_túng=condone | O hành_vi=behavior nhẫn_tâm=callous như_vậy=such | L2 mà=but:mà>and | X2 [ vẫn=nevertheless ] | V2 [ tự=REFLEXIVE ] gọi=call-name | O2 mình=self | C2 là=be bác_sĩ=doctor ?
      clauses: 2=main
      also:
        - S M V O L2 X2 V2 O2 C2
        - làm sao tôi có thể dung túng hành vi nhẫn tâm như vậy mà vẫn tự gọi là bác sĩ?
    rhetorical-question.5:
      say: Xb@question-particle-first(chẳng_lẽ) chẳng_lẽ=QUESTION@rhetorical-question | S quý_vị=you-plural:quý_vị | Xc [ thật_sự=really ] | V tin=believe | L2 [ rằng=that-clause ] | S2 nước=water sạch=clean | X2 chỉ=only | V2 là=be | C2 [ một=one ] món_hàng=commodity như=as>like-similar bao=many:bao>any thứ=thing khác=other | X [ sao=QUESTION ] ?
      clauses: 2=O
      also:
        - S Xb Xc V L2 S2 X2 V2 C2 X
        - S Xc V L2 S2 X2 V2 C2 X ~Xb
        - Xb Xc S V L2 S2 X2 V2 C2 X
        - chẳng lẽ quý vị thật sự tin rằng nước sạch chỉ là một thứ như bao món hàng khác sao?
        - chẳng lẽ quý vị tin rằng nước sạch thật sự chỉ là một món hàng như bao thứ khác sao?
      not: chẳng_lẽ quý_vị thật_sự tin > chẳng_lẽ thật_sự tin quý_vị @subject-before-verb / quý_vị thật_sự tin chẳng_lẽ @question-particle-first(chẳng_lẽ) / chẳng_lẽ quý_vị thật_sự bị tin @word-not-needed(bị)
    balanced-opposites.1:
      say: S lòng_tin=trust-noun | V [ được=get:được+PASSIVE ] xây_dựng=build | T qua=through>during nhiều=many năm=year , | L2 nhưng=but@parallel-halves | V2 mất_đi=lose:mất_đi | T2 [ chỉ=only ] trong=in vài=a-few giây=second-time .
      clauses: 2=main
      also:
        - lòng tin được xây dựng trong nhiều năm, nhưng mất đi chỉ qua vài giây.
        - lòng tin được xây dựng qua nhiều năm, nhưng chỉ mất đi trong vài giây.
        - lòng tin được xây dựng qua nhiều năm, nhưng mất đi trong chỉ vài giây.
    balanced-opposites.2:
      say: S danh_tiếng=fame [ thì=TOPIC ] | C ồn_ào=noisy>loud và=and phù_du=ephemeral , | L2 [ còn=whereas:còn@parallel-halves ] | S2 tình_bạn=friendship chân_thành=genuine [ thì=TOPIC ] | C2 lặng_lẽ=quiet:lặng_lẽ và=and bền_lâu=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - danh tiếng thì phù du và ồn ào, còn tình bạn chân thành thì bền lâu và lặng lẽ.
        - danh tiếng thì phù du và ồn ào, còn tình bạn chân thành thì lặng lẽ và bền lâu.
        - danh tiếng thì ồn ào và phù du, còn tình bạn chân thành thì bền lâu và lặng lẽ.
      not: còn tình_bạn chân_thành > vẫn tình_bạn chân_thành @word-for-this-sense(còn,vẫn) / còn chân_thành tình_bạn @adjective-after-noun / rằng tình_bạn chân_thành @whereas-with(còn)
    balanced-opposites.3:
      say: S chúng_ta=we:chúng_ta | V đến=come | P [ đây=here:đây ] | X2@negation-first không_phải=not:không_phải | L2 để=so-that | V2 than_tiếc=lament | O2 quá_khứ=past-noun | L3 mà=but-rather@fixed-pair(không_phải,mà) để=so-that | V3 chuẩn_bị=prepare | O3 [ cho=for ] tương_lai=future .
      clauses: 3=beside-2
      also:
        - (S X2) V P L2 V2 O2 L3 V3 O3
        - chúng ta đến đây để chuẩn bị cho tương lai, không phải để than tiếc quá khứ.
      not: mà để > nên để / thì để / rằng để @fixed-pair(không_phải,mà)
    balanced-opposites.4:
      say: T khi=when-link một_mình=alone>solitude , | S tôi=i | V học=learn [ cách=way ] | Vb hiểu=understand | O bản_thân=self:bản_thân , | L2 [ còn=and:còn@parallel-halves ] | T2 khi=when-link có=have bầu_bạn=companionship:bầu_bạn , | S2 [ tôi=i ] | V2 học=learn [ cách=way ] | V2b hiểu=understand | O2 người=person khác=other .
      clauses: 2=main
      also:
        - S V Vb O T , L2 (S2-V2-V2b-O2 T2)
        - T2 , S2 V2 V2b O2 , L2 T , S V Vb O
    balanced-opposites.5:
      say: M với=with mỗi=every [ người=CLASSIFIER ] bạn=friend mới=new , | S nỗi_buồn=sorrow [ của=of ta=we:ta>our ] | V vơi_đi=diminish | L2 [ và=and@parallel-halves ] | S2 niềm_vui=joy | V2 nhân_lên=multiply .
      clauses: 2=main
      also:
        - (M S-V-L2-S2-V2)
        - (M S2-V2-L2-S-V)
        - với mỗi người bạn mới, nỗi buồn vơi đi và niềm vui của ta nhân lên.
        - với mỗi người bạn mới, niềm vui của ta nhân lên và nỗi buồn vơi đi.
        - với mỗi người bạn mới của ta, nỗi buồn vơi đi và niềm vui nhân lên.
      not: và niềm_vui nhân_lên > niềm_vui và nhân_lên / niềm_vui nhân_lên và @linker-between-clauses / và niềm_vui sự nhân_lên @word-not-needed(sự)
    story.1:
      say: S thị_trấn=town | V định=plan-verb | Vb phá_dỡ=demolish | O cây=CLASSIFIER cầu=bridge cũ=old hoang_phế=derelict , | L2 nên=so | S2 ông_Silva=mr-silva | V2 đứng_dậy=stand-up | V2b@verbs-in-time-order phát_biểu=speak:phát_biểu .
      clauses: 2=main
    story.2:
      say: P trong_số=among quý_vị=you-plural:quý_vị , | S có=exist ai=who>which | T@time-after-subject hồi_nhỏ=child:hồi_nhỏ | V không=not học=learn | Vb câu_cá=fish-verb | Pb trên=on>from cây=CLASSIFIER cầu=bridge ấy=that:ấy ?
    story.3:
      say: S nó=it | V đã=PAST nâng_đỡ=support:nâng_đỡ | O chúng_ta=we:chúng_ta | T thời_trẻ=youth , | L2 và=and | S2 chúng_ta=we:chúng_ta | V2 phải=must nâng_đỡ=support:nâng_đỡ | O2 nó=it | T2 lúc=at:lúc tuổi_già=old-age .
      clauses: 2=main
    story.4:
      say: T sau=after tràng_pháo_tay=applause vang_dội=resounding , | S có_người=someone:có_người | V hỏi=ask | S2 việc=NOMINALIZER lên_kế_hoạch=plan-verb:lên_kế_hoạch sửa_chữa=repair-noun | V2 sẽ=FUTURE mất=take-time | T2 bao_lâu=how-long .
      clauses: 2=O
    story.5:
      say: S ông_Silva=mr-silva | V lấy=take | P từ=from trong=in túi=bag | Vb ra=out+DIRECTIONAL>take | O những=PLURAL bản_vẽ=technical-drawing tỉ_mỉ=meticulous | L2 mà=RELATIVE | S2 ông=he:ông | V2 đã=PAST hoàn_thành=finish | T2 từ=from hai_mươi=twenty năm=year trước=earlier:trước .
      clauses: 2=in-O
  questions:
    - Ông Silva gợi cho người nghe nhớ lại điều gì? | Chuyện học câu cá. | Chuyện đi bộ đến trường. | Một trận lụt lớn.
    - Trong túi ông có gì? | Các bản vẽ để sửa cầu. | Ảnh của vợ ông. | Một hòn đá lấy từ cây cầu.

contracts:
  title: Hợp đồng
  patterns:
    rights-and-duties:
      name: Nêu quyền và nghĩa vụ
      shape:
        - S có quyền V O
        - S có nghĩa vụ V O
      notes: formal-right-with(có_quyền) formal-duty-with(có_nghĩa_vụ)
    remote-condition:
      name: Dự liệu trường hợp khó xảy ra
      shape:
        - trong trường hợp S V , S sẽ V
        - nếu chẳng may S V , S sẽ V
      notes: remote-condition-with(trong_trường_hợp) remote-condition-with(nếu_chẳng_may)
  sentences:
    rights-and-duties.1:
      say: S bên_thuê=tenant | V có_quyền=entitled@formal-right-with(có_quyền) | Vb sử_dụng=use:sử_dụng | L2 và=and | V2 có_nghĩa_vụ=obliged@formal-duty-with(có_nghĩa_vụ) | V2b giữ_gìn=maintain | O2 [ khu=CLASSIFIER ] vườn=garden .
      clauses: 2=main
      also:
        - S V Vb O2 L2 V2 V2b
        - S V2 V2b (L2-V-Vb O2)
      not: có_quyền sử_dụng > sử_dụng có_quyền @word-before-word(có_quyền,sử_dụng) / là có_quyền sử_dụng @word-not-needed(là) / có_quyền đến sử_dụng @plain-verb-with(có_quyền)
    rights-and-duties.2:
      say: S toàn_thể=all:toàn_thể nhân_viên=employee | V bắt_buộc=require:bắt_buộc@formal-duty-with(bắt_buộc) phải=must tuân_thủ=adhere | O [ các=PLURAL ] quy_định=rule an_toàn=safety nghiêm_ngặt=stringent của=of phòng_thí_nghiệm=laboratory .
      also:
        - bắt buộc toàn thể nhân viên phải tuân thủ các quy định an toàn nghiêm ngặt của phòng thí nghiệm.
        - toàn thể nhân viên bắt buộc phải tuân thủ nghiêm ngặt các quy định an toàn của phòng thí nghiệm.
        - toàn thể nhân viên của phòng thí nghiệm bắt buộc phải tuân thủ các quy định an toàn nghiêm ngặt.
        - toàn thể nhân viên phải tuân thủ các quy định an toàn nghiêm ngặt của phòng thí nghiệm.
        - toàn thể nhân viên phải tuân thủ nghiêm ngặt các quy định an toàn của phòng thí nghiệm.
        - toàn thể các nhân viên bắt buộc phải tuân thủ quy định an toàn nghiêm ngặt của phòng thí nghiệm.
        - toàn thể các nhân viên phải tuân thủ quy định an toàn nghiêm ngặt của phòng thí nghiệm.
        - toàn thể nhân viên bắt buộc tuân thủ các quy định an toàn nghiêm ngặt của phòng thí nghiệm.
      not: bắt_buộc phải tuân_thủ > tuân_thủ phải bắt_buộc @word-before-word(phải,tuân_thủ) / bắt_buộc phải để tuân_thủ @plain-verb-with(phải) / là bắt_buộc đến tuân_thủ @formal-duty-with(phải)
    rights-and-duties.3:
      say: S hợp_đồng=contract | V quy_định=stipulate | L2 [ rằng=that-clause ] | S2 chúng_tôi=we | V2 phải=must@formal-duty-with(phải) thanh_toán=pay:thanh_toán | O2 mỗi=every hoá_đơn=invoice | T2 trong_vòng=within ba_mươi=thirty ngày=day .
      clauses: 2=O
      also: S V L2 (T2 S2 V2 O2 / O2 S2 V2 T2)
    rights-and-duties.4:
      say: M với_tư_cách=as:với_tư_cách là=be người_thụ_hưởng=beneficiary duy_nhất=sole , | S bà=you:bà | V có_quyền=entitled>have+right-entitlement@formal-right-with(có_quyền) | Vb nhận=accept:nhận hoặc=or từ_chối=refuse | O tài_sản_thừa_kế=inheritance .
      also:
        - S , M , V Vb O
        - S V Vb O M
        - với tư cách là người thụ hưởng duy nhất, bà có quyền từ chối hoặc nhận tài sản thừa kế.
        - với tư cách người thụ hưởng duy nhất, bà có quyền nhận hoặc từ chối tài sản thừa kế.
        - với tư cách người thụ hưởng duy nhất, bà có quyền từ chối hoặc nhận tài sản thừa kế.
        - bà có quyền nhận hoặc từ chối tài sản thừa kế với tư cách người thụ hưởng duy nhất.
        - bà, với tư cách người thụ hưởng duy nhất, có quyền nhận hoặc từ chối tài sản thừa kế.
        - là người thụ hưởng duy nhất, bà có quyền nhận hoặc từ chối tài sản thừa kế.
        - là người thụ hưởng duy nhất, bà có quyền từ chối hoặc nhận tài sản thừa kế.
        - bà là người thụ hưởng duy nhất, có quyền nhận hoặc từ chối tài sản thừa kế.
      not: bà có_quyền nhận > bà nhận có_quyền @word-before-word(có_quyền,nhận) / bà có_quyền của nhận @plain-verb-with(có_quyền) / bà bị có_quyền nhận @word-not-needed(bị)
    rights-and-duties.5:
      say: S mỗi=every người_tham_gia=participant | X [ đều=all:đều ] | V có=have | O quyền=right-entitlement@formal-right-with(có_quyền) ẩn_danh=anonymity , | L2 [ và=and ] | S2 [ các=PLURAL ] nhà_nghiên_cứu=researcher | V2 có=have | O2 trách_nhiệm=duty@formal-duty-with(có_trách_nhiệm) | V2b bảo_vệ=protect | O2b quyền=right-entitlement đó=that .
      clauses: 2=main
      also:
        - S X V O , L2 O2b S2 V2 O2 V2b
        - mỗi người tham gia có quyền ẩn danh, và các nhà nghiên cứu đều có trách nhiệm bảo vệ quyền đó.
    remote-condition.1:
      say: L2 [ trong=in ] trường_hợp=case>if@remote-condition-with(trong_trường_hợp) | S2 một=one>any bên=party-contract | V2 không=not>fail-to thực_hiện=fulfill | O2 nghĩa_vụ=obligation theo_hợp_đồng=contractual , | S thoả_thuận=agreement | V [ sẽ=FUTURE ] chấm_dứt=end-verb:chấm_dứt | T ngay=immediately .
      also: S V T L2 S2 V2 O2
      not: trong trường_hợp > nên @word-for-this-sense(trong_trường_hợp,nên) / trường_hợp trong @word-before-noun(trong) / trên trường_hợp @fixed-expression(trong_trường_hợp)
    remote-condition.2:
      say: L2 [ trong=in ] trường_hợp=case>if@remote-condition-with(trong_trường_hợp) | S2 [ ông=you:ông ] | V2 không=not>fail-to hoàn_trả=repay | O2 khoản_vay=loan | T2 đúng_hạn=on-time:đúng_hạn , | S tiền_lãi=interest-money bổ_sung=additional | V sẽ=FUTURE phát_sinh=accrue .
      also:
        - L2 S2 V2 (O2 T2) , (S V)
        - (S V) L2 S2 V2 (O2 T2)
    remote-condition.3:
      say: L2 nếu_chẳng_may=if:nếu_chẳng_may>unlikely+case@remote-condition-with(nếu_chẳng_may) | V2 xảy_ra=happen>case | S2 tranh_chấp=dispute , | S [ một=one ] chuyên_gia=expert độc_lập=independent | V sẽ=FUTURE hoà_giải=mediate .
      also:
        - L2 S2 V2 , S V
        - S V L2 (V2 S2)
        - nếu chẳng may xảy ra một tranh chấp, chuyên gia độc lập sẽ hoà giải.
      not: nếu_chẳng_may xảy_ra tranh_chấp > xảy_ra tranh_chấp nếu_chẳng_may / xảy_ra nếu_chẳng_may tranh_chấp @linker-first / nếu_chẳng_may của xảy_ra tranh_chấp @word-not-needed(của)
    remote-condition.4:
      say: L2 nếu=if@condition-with(nếu) | V2 nảy_sinh=arise | S2 [ bất_kỳ=any@fixed-pair(bất_kỳ,nào) ] nghi_ngờ=doubt-noun nào=any:nào về=about tính_xác_thực=authenticity của=of [ bức=CLASSIFIER ] tranh=painting , | S chúng_tôi=we | V sẽ=FUTURE hoàn_lại=refund-verb | O toàn_bộ=whole số_tiền=money:số_tiền>price .
      also:
        - S V O L2 (V2 S2)
        - L2 S2 V2 , S V O
        - nếu nảy sinh nghi ngờ về tính xác thực của bức tranh, chúng tôi sẽ hoàn lại toàn bộ số tiền.
        - nếu bất kỳ nghi ngờ nào nảy sinh về tính xác thực của bức tranh, chúng tôi sẽ hoàn lại toàn bộ số tiền.
        - chúng tôi sẽ hoàn lại toàn bộ số tiền nếu nảy sinh nghi ngờ về tính xác thực của bức tranh.
    remote-condition.5:
      say: L2 [ trong=in ] trường_hợp=case>if@remote-condition-with(trong_trường_hợp) | S2 bên_mua=buyer | V2 rút=withdraw | P2 khỏi=from:khỏi giao_dịch=sale:giao_dịch , | S [ họ=they ] | X@marker-before-verb(sẽ) sẽ=FUTURE | M vĩnh_viễn=irrevocably | V mất=forfeit | O tiền_cọc=deposit .
      also:
        - L2 S2 V2 P2 , S X V (O M)
        - S2 X (M V O / V (O M)) L2 S V2 P2
        - L2 V2 P2 , S2 X (M V O / V (O M))
      not: trong trường_hợp > trường_hợp trong @word-before-noun(trong) / dưới trường_hợp @fixed-expression(trong_trường_hợp) / liệu @word-for-this-sense(trong_trường_hợp,liệu)
    story.1:
      say: L2 trước_khi=before:trước_khi | V2 gửi=send>leave-behind | O2 mèo=cat | R2 cho=to:cho Mia=mia , | S ông_Silva=mr-silva | V đưa=hand-verb | R cô=she:cô | O một=one bản=CLASSIFIER hợp_đồng=contract chi_tiết=detailed .
    story.2:
      say: S con=CLASSIFIER mèo=cat | V có_quyền=entitled sử_dụng=use:sử_dụng | O sofa=sofa , | L2 còn=and:còn | S2 cháu=you:cháu | V2 có_nghĩa_vụ=obliged | V2b phục_vụ=serve | O2 bữa_sáng=breakfast | T2 lúc=at:lúc năm=five giờ=oclock .
      clauses: 2=main
    story.3:
      say: L2 trong=in trường_hợp=case>if | S2 cháu=you:cháu | V2 không=not>fail-to thức_dậy=wake-up , | S con=CLASSIFIER mèo=cat | V sẽ=FUTURE bày_tỏ=express | O sự_bất_bình=grievance | T ngay_lập_tức=immediately:ngay_lập_tức>without+delay .
    story.4:
      say: S Mia=mia | M@manner-before-verb nghiêm_chỉnh=diligently:nghiêm_chỉnh | V tuân_theo=obey , | L2 và=and | T2 suốt=throughout cả=whole:cả tuần=week | S2 cô=she:cô | V2 không=not đến=arrive>be | C2 muộn=late | T2b lần=time-occasion>never nào=any:nào .
      clauses: 2=main
    story.5:
      say: L2 khi=when-link | S2 ông_Silva=mr-silva | V2 trở_về=return , | S các=PLURAL khách_hàng=client của=of cô=she:cô>her , | M@aside-after-phrase vẫn=still còn=remain:còn kinh_ngạc=astonished , | V nài_nỉ=beg | R ông=he:ông | Vb kéo_dài=prolong | O hợp_đồng=contract .
  questions:
    - Hợp đồng yêu cầu Mia làm gì? | Phục vụ bữa sáng lúc năm giờ. | Tưới vườn. | Gọi điện mỗi tối.
    - Vì sao khách hàng muốn hợp đồng được kéo dài? | Vì cuối cùng Mia cũng đúng giờ. | Vì Mia đã giảm giá. | Vì họ thích chơi với con mèo.

research:
  title: Nghiên cứu
  patterns:
    to-what-extent:
      name: Nói một điều đúng đến mức nào
      shape:
        - S V O đến mức nào
        - S C trong chừng mực S V
      notes: extent-with(đến_mức_nào) question-word-in-place
    denying-an-inference:
      name: Bác bỏ một kết luận vội vàng
      shape:
        - S không có nghĩa là S V
        - không thể từ … mà kết luận rằng S V
      notes: deny-inference-with(không_có_nghĩa_là) action-as-noun-with(việc)
  sentences:
    to-what-extent.1:
      say: S nghiên_cứu=study-noun [ này=this ] | V xem_xét=examine | S2 [ việc=NOMINALIZER ] thiếu=lack>lack-noun ngủ=sleep>sleep-noun | V2 ảnh_hưởng=affect | O2 tới=to:tới khả_năng=ability nhận_thức=cognitive | M2 đến=to mức=extent:mức@extent-with(đến_mức_nào) nào=which .
      clauses: 2=O
      also:
        - S V S2 V2 M2 O2
        - nghiên cứu này xem xét việc thiếu ngủ ảnh hưởng đến khả năng nhận thức tới mức nào.
        - nghiên cứu này xem xét việc thiếu ngủ ảnh hưởng tới mức nào đến khả năng nhận thức.
        - nghiên cứu này xem xét việc thiếu ngủ ảnh hưởng khả năng nhận thức đến mức nào.
        - nghiên cứu này xem xét việc thiếu ngủ ảnh hưởng khả năng nhận thức tới mức nào.
      not: đến mức nào > đến nào mức @word-after-noun(nào) / mức nào đến @word-before-noun(đến) / đến mức ai @word-for-this-sense(nào,ai)
    to-what-extent.2:
      say: S chúng_tôi=we | V [ vẫn=still ] chưa=not+yet biết=know | S2 tiếng_ồn=noise:tiếng_ồn | V2 cản_trở=hinder | O2 sự_giao_tiếp=communication của=of>between cá_voi=whale | M2 đến=to mức=extent:mức@extent-with(đến_mức_nào) nào=which .
      clauses: 2=O
      also:
        - S V S2 V2 M2 O2
        - S2 V2 O2 M2 , S V
      not: đến mức nào > đến nào mức @word-after-noun(nào) / mức nào đến @word-before-noun(đến) / đến mức nào không @word-not-needed(không)
    to-what-extent.3:
      say: S [ một=one ] giả_thuyết=hypothesis | X chỉ=only | C hữu_ích=useful | L2 trong_chừng_mực=extent:trong_chừng_mực@extent-with(trong_chừng_mực) | S2 [ nó=it ] | V2 có_thể=can [ được=get:được+PASSIVE ] kiểm_chứng=test-verb .
      also:
        - một giả thuyết chỉ hữu ích trong chừng mực nó có thể kiểm chứng được.
        - một giả thuyết hữu ích chỉ trong chừng mực nó có thể được kiểm chứng.
    to-what-extent.4:
      say: S tôi=i | V [ đã=PAST ] đánh_giá_thấp=underestimate | O mức_độ=degree@extent-with(mức_độ) | L2 [ mà=RELATIVE ] | S2 định_kiến=preconception của_chính_mình=own | V2 có_thể=can làm_sai_lệch=skew | O2 kết_quả=result .
      clauses: 2=in-O
    to-what-extent.5:
      say: S độ_chính_xác=accuracy trong=in>of [ các=PLURAL ] dự_báo=forecast của=of chị=you:chị>your | V phụ_thuộc=depend | O vào=into>on dữ_liệu=data khí_tượng=meteorological địa_phương=local | M đến=to mức=extent:mức@extent-with(đến_mức_nào) nào=which ?
      also:
        - S V M O
        - trong các dự báo của chị, độ chính xác phụ thuộc vào dữ liệu khí tượng địa phương đến mức nào?
        - độ chính xác các dự báo của chị phụ thuộc vào dữ liệu khí tượng địa phương đến mức nào?
        - độ chính xác trong dự báo của chị phụ thuộc vào các dữ liệu khí tượng địa phương đến mức nào?
        - độ chính xác trong dự báo của chị phụ thuộc đến mức nào vào các dữ liệu khí tượng địa phương?
      not: đến mức nào > đến nào mức @word-after-noun(nào) / nào mức đến @word-before-noun(đến) / đến mức ai @word-for-this-sense(nào,ai)
    denying-an-inference.1:
      say: S mối_tương_quan=correlation giữa=between hai=two thứ=thing | V không=not có_nghĩa=mean@deny-inference-with(không_có_nghĩa_là) | L2 [ là=that-clause:là ] | S2 thứ=thing này=this>one | V2 gây_ra=cause | O2 thứ=thing kia=that:kia>other .
      clauses: 2=O
      also: S V L2 O2 V2 S2
      not: không có_nghĩa là > có_nghĩa không là @negation-before-verb / đừng có_nghĩa là @word-for-this-sense(không,đừng) / không là có_nghĩa @word-before-word(có_nghĩa,là)
    denying-an-inference.2:
      say: L2 [ việc=NOMINALIZER ] | S2 [ một=one ] giáo_sư=professor lỗi_lạc=eminent | V2 ủng_hộ=support | O2 [ một=one ] lý_thuyết=theory | V không=not có_nghĩa=mean@deny-inference-with(không_có_nghĩa_là) | L3 [ là=that-clause:là ] | S3 nó=it | C3 đúng=correct .
      clauses: 2=S 3=O
      also: việc một giáo sư lỗi lạc ủng hộ không có nghĩa là một lý thuyết đúng.
      not: không có_nghĩa là > có_nghĩa không là @negation-before-verb / không có_nghĩa mà @word-for-this-sense(là,mà) / không bị có_nghĩa là @word-not-needed(bị)
    denying-an-inference.3:
      say: S sự_thay_đổi=change-noun | C gần_như=almost không_thể_nhận_thấy=imperceptible , | L2 nhưng=but | S2 [ điều=thing:điều đó=that ] | V2 không=not có_nghĩa=mean>follow-logically@deny-inference-with(không_có_nghĩa_là) | L3 [ là=that-clause:là ] | S3 chúng_ta=we:chúng_ta | V3 có_thể=can bỏ_qua=ignore | O3 [ nó=it ] .
      clauses: 2=main 3=O2
      also:
        - S C , L2 V2 L3 S3 V3 S2
        - sự thay đổi đó gần như không thể nhận thấy, nhưng không có nghĩa là chúng ta có thể bỏ qua nó.
    denying-an-inference.4:
      say: L2 [ việc=NOMINALIZER ] | V2 tìm_thấy=find | O2 [ những=PLURAL ] cổ_vật=artifact này=this | P2 ở_đây=here | V không=not chứng_minh=prove@deny-inference-with(không_chứng_minh) | L3 [ rằng=that-clause ] | S3 chúng=they:chúng | V3 được=get:được+PASSIVE làm_ra=make:làm_ra | P3 ở_đây=here .
      clauses: 2=S 3=O
      also:
        - L2 V2 P2 O2 V L3 S3 V3 P3
        - việc tìm thấy những cổ vật này ở đây không chứng minh được rằng chúng làm ra ở đây.
    denying-an-inference.5:
      say: S [ ta=one-general:ta ] | V không_thể=can:không_thể+not kết_luận=conclude@deny-inference-with(không_thể_kết_luận) | M từ=from [ những=PLURAL ] bằng_chứng=evidence ít_ỏi=meager như_vậy=such | L2 rằng=that-clause | S2 phụ_gia_thực_phẩm=food-additive này=this | C2 vô_hại=harmless .
      clauses: 2=O
      also:
        - (M , S V L2 S2 C2 / S V L2 S2 C2 M)
        - (M , S V S2 C2 / S V S2 C2 M) ~L2
        - ta không thể từ những bằng chứng ít ỏi như vậy kết luận rằng phụ gia thực phẩm này vô hại.
        - ta không thể từ những bằng chứng ít ỏi như vậy để kết luận rằng phụ gia thực phẩm này vô hại.
      not: không_thể kết_luận > kết_luận không_thể @negation-before-verb / không_thể để kết_luận @plain-verb-with(không_thể) / không_thể sự kết_luận @word-not-needed(sự)
    story.1:
      say: S Nina=nina | V đang=PROGRESSIVE đo=measure | O mức_độ=extent | S2 màu_sắc=color | V2 tác_động=influence-verb | O2 đến=to hành_vi=behavior của=of ong=bee .
      clauses: 2=in-O
    story.2:
      say: S kết_quả=result | X có_vẻ=seem | C đã=already:đã rõ_mười_mươi=unequivocal , | L2 vì=because | S2 gần_như=almost con=CLASSIFIER ong=bee nào=any:nào>every | X2 cũng=also | V2 bay=fly | P2 đến=to khóm=CLASSIFIER hoa=flower xanh_dương=blue bên_cạnh=next-to hàng_rào=fence nhà=house Sara=sara .
    story.3:
      say: L2 việc=NOMINALIZER>fact | S2 chúng=they:chúng | V2 tụ_tập=gather | P2 ở_đó=there | V không=not chứng_minh=prove được=can:được | L3 là=that-clause:là | S3 chúng=they:chúng | V3 thích=like>prefer | O3 màu=color:màu xanh_dương=blue .
      clauses: 2=S 3=O
    story.4:
      say: X hoá_ra=turn-out | S cô=CLASSIFIER con_gái=daughter nhỏ=small của=of Sara=sara | M vẫn=still lén=surreptitiously | V cho=give>serve | R ong=bee | Vb uống=drink>serve | O nước=water đường=sugar .
    story.5:
      say: S Nina=nina | V điều_chỉnh=revise | O phương_pháp=method>methodology | L2 và=and | V2 cảm_ơn=thank | O2 cô=CLASSIFIER đồng_nghiệp=colleague trẻ=young nhất=most của=of mình=self>her | P2 trong=in bài_báo=article được=get:được+PASSIVE công_bố=publish:công_bố .
      clauses: 2=main
  questions:
    - Vì sao ong tụ tập bên hàng rào? | Vì có một đứa trẻ cho chúng uống nước đường. | Vì chúng thích hoa màu xanh dương. | Vì ở đó không có gió.
    - Trong bài báo, Nina cảm ơn ai? | Con gái của Sara. | Giáo sư của cô. | Ông Silva.

diplomacy:
  title: Ăn nói khéo léo
  patterns:
    softened-disagreement:
      name: Phản đối nhẹ nhàng
      shape:
        - xin mạn phép , S e là S V
        - có lẽ S nhầm , nhưng S V
      notes: soften-with(xin_mạn_phép) soften-with(hơi) soften-with(có_lẽ)
    tactful-refusal:
      name: Từ chối khéo
      shape:
        - S V O , nhưng e rằng S phải V
        - S rất tiếc là không thể V O
      notes: tactful-refusal-with(e_rằng) tactful-refusal-with(rất_tiếc)
  sentences:
    softened-disagreement.1:
      say: X@comment-first xin_mạn_phép=with-all-due-respect@soften-with(xin_mạn_phép) , | S cháu=i:cháu | V băn_khoăn=wonder | L2 [ liệu=whether ] | S2 chiến_thuật=tactic này=this | C2 có=QUESTION hơi=slightly>somewhat@soften-with(hơi) phản_tác_dụng=counterproductive | X2 không=QUESTION .
      clauses: 2=O
      also:
        - S X V L2 S2 C2 X2
        - X , S V S2 L2 C2 X2
        - xin mạn phép, cháu hơi băn khoăn liệu chiến thuật này có phản tác dụng không.
        - xin mạn phép, cháu băn khoăn liệu chiến thuật này có phản tác dụng không.
      not: liệu > nếu @word-for-this-sense(liệu,nếu) / hoặc / dù @indirect-question-with(liệu)
    softened-disagreement.2:
      say: S anh=i:anh | V hiểu=understand | O sự_bực_bội=frustration của=of em=you:em>your , | L2 nhưng=but | S2 [ anh=i:anh ] | V2 không=not chắc=certain:chắc@soften-with(không_chắc) | L3 [ là=that-clause:là ] | S3 anh_ta=he:anh_ta | V3 hành_động=act | M3 vì=because-of ác_ý=malice .
      clauses: 2=main 3=O2
      also:
        - anh hiểu sự bực bội của em, nhưng mà anh không chắc là anh ta hành động vì ác ý.
        - anh hiểu sự bực bội của em, mà anh không chắc là anh ta hành động vì ác ý.
      not: không chắc là > đừng chắc là @word-for-this-sense(không,đừng) / không là chắc @word-before-word(chắc,là) / không chắc mà @word-for-this-sense(là,mà)
    softened-disagreement.3:
      say: X rất_có_thể=quite-possibly>may@soften-with(rất_có_thể) | S anh=you:anh | C đúng=right-person , | L2 nhưng=but | X2b@particle-first(chẳng_phải) chẳng_phải=not:chẳng_phải@rhetorical-question | S2 [ một=one ] giọng_điệu=tone ôn_hoà=conciliatory [ hơn=more ] | V2 [ sẽ=FUTURE ] giúp=help | O2 chúng_ta=we:chúng_ta | M2 nhiều=much hơn=more | X2 sao=QUESTION ?
      clauses: 2=main
      also:
        - (X S) C , L2 (X2b S2) V2 O2 M2 X2
        - rất có thể anh đúng, nhưng chẳng phải một giọng điệu ôn hoà hơn sẽ giúp chúng ta hơn sao?
    softened-disagreement.4:
      say: S chúng_tôi=we | V nhìn_nhận=see:nhìn_nhận | O vấn_đề=matter | M hơi=slightly@soften-with(hơi) khác=differently , | L2 vì=because | S2 khả_năng_sinh_lời=profitability | V2 không_phải=not:không_phải [ là=be ] | C2 mối_quan_tâm=concern duy_nhất=sole [ của=of chúng_tôi=we>our ] .
      also: L2 S2 V2 C2 , S V O M
      not: hơi khác > khác hơi @word-before-word(hơi,khác) / nhẹ khác @word-for-this-sense(hơi,nhẹ) / hơi sự khác @word-not-needed(sự)
    softened-disagreement.5:
      say: X có_lẽ=perhaps@soften-with(có_lẽ) | S tôi=i | V nhầm=mistaken , | L2 nhưng=but | S2 [ những=PLURAL ] số_liệu=figure-number này=this | X2 dường_như=seem:dường_như | V2 không=not chứng_minh=substantiate [ được=can:được ] | O2 nhận_định=claim-noun của=of chị=you:chị>your .
      clauses: 2=main
      also:
        - (X S) V , L2 (S2 X2) V2 O2
        - có lẽ tôi nhầm, nhưng những số liệu này dường như không chứng minh nhận định của chị được.
        - có lẽ tôi nhầm, nhưng số liệu này dường như không chứng minh được những nhận định của chị.
    tactful-refusal.1:
      say: S tôi=i | V [ rất=very ] cảm_kích=appreciate | O [ trước=in-front:trước ] lời_đề_nghị=proposition hào_phóng=generous của=of anh=you:anh>your , | L2 nhưng=but>although | V2 e_rằng=afraid:e_rằng>regret@tactful-refusal-with(e_rằng) | S3 [ tôi=i ] | V3 phải=must từ_chối=decline .
      clauses: 2=main 3=O2
      also:
        - S V O , L2 S3 V2 V3
        - tôi cảm kích trước lời đề nghị rất hào phóng của anh, nhưng e rằng tôi phải từ chối.
      not: e_rằng tôi phải từ_chối > tôi phải từ_chối e_rằng @verb-before-clause / sợ_hãi tôi phải từ_chối @word-for-this-sense(e_rằng,sợ_hãi) / e_rằng tôi từ_chối phải @word-before-word(phải,từ_chối)
    tactful-refusal.2:
      say: S chúng_tôi=we | V [ rất=very ] tiếc=regret@tactful-refusal-with(rất_tiếc) | L2 [ là=that-clause:là ] | T2 năm_nay=this+year | V2 không=not có_khả_năng=able | V2b tài_trợ=subsidize | O2 [ cho=for ] lễ_hội=festival của=of quý_vị=you-plural:quý_vị>your .
      clauses: 2=O
      also:
        - (S V L2 / V L2 S) V2 V2b O2 T2
        - (V L2 (T2 S) / T2 (S V-L2)) V2 V2b O2
        - chúng tôi rất tiếc là không có khả năng tài trợ cho lễ hội năm nay của quý vị.
      not: rất tiếc > tiếc rất @word-before-word(rất,tiếc) / rất bị tiếc @word-not-needed(bị) / nhiều tiếc @word-for-this-sense(rất,nhiều)
    tactful-refusal.3:
      say: S chị=i:chị | C [ rất=very ] cảm_động=touched | M trước=in-front:trước>by lòng_tin=trust-noun của=of các_em=you-plural:các_em>your , | L2 nhưng=but | S2 [ chị=i:chị ] | V2 xin_phép=ask-for:xin_phép>prefer@tactful-refusal-with(xin_phép) | V2b không=not làm=do>act | C2 người_trung_gian=intermediary .
      clauses: 2=main
      also: M , S C , L2 S2 V2 V2b C2
    tactful-refusal.4:
      say: S tôi=i | M@manner-before-verb [ rất=very ] sẵn_lòng=gladly | V biên_tập=edit | O tuyển_tập=anthology [ này=this ] , | L2 nhưng=but | X2 tiếc_là=unfortunately@tactful-refusal-with(tiếc_là) | S2 lịch_làm_việc=schedule của=of tôi=i>my | C2 [ đã=already:đã ] kín=full:kín .
      clauses: 2=main
      also:
        - S M V O , X2 S2 C2 ~L2
        - tôi rất sẵn lòng biên tập tuyển tập này, nhưng tiếc là tôi đã kín lịch làm việc.
        - tôi rất sẵn lòng biên tập tuyển tập này, nhưng tiếc là lịch làm việc đã kín.
        - tôi sẵn lòng biên tập tuyển tập này, nhưng rất tiếc là lịch làm việc của tôi đã kín.
        - tôi rất sẵn lòng biên tập tuyển tập này, nhưng tiếc là lịch làm việc của tôi đã bị kín.
        - tôi rất sẵn lòng để biên tập tuyển tập này, nhưng tiếc là lịch làm việc của tôi đã kín.
      not: nhưng tiếc_là > tiếc_là nhưng @word-before-word(nhưng,tiếc_là) / để tiếc_là @contrast-with(nhưng) / nhưng bị tiếc_là @word-not-needed(bị)
    tactful-refusal.5:
      say: L2 tuy=although:tuy | V2 không=not ngại=averse | V2b hợp_tác=cooperate>collaboration | T2 trong_tương_lai=future-adj , | L [ nhưng=but ] | X tiếc_là=unfortunately@tactful-refusal-with(tiếc_là) | S chúng_tôi=we | V không_thể=can:không_thể+not chấp_nhận=accept | O [ các=PLURAL ] điều_khoản=terms này=this .
      also:
        - L2 V2 V2b T2 , L S X V O
        - (L2 S) V2 V2b T2 , L X V O
        - (X S) V O , L2 V2 V2b T2
        - S V2 V2b T2 , L X V O ~L2
        - L2 T2 V2 V2b , L (X S) V O
    story.1:
      say: S Omar=omar , | V2 vốn=RELATIVE tự=REFLEXIVE coi=consider-regard | O2 mình=self | C2 là=be bậc_thầy=virtuoso ghi_ta=guitar , | V ngỏ_ý=offer:ngỏ_ý | Vb đến=come chơi=play-music | P ở=at>in nhà_hàng=restaurant của=of Tom=tom | T mỗi=every tối=evening:tối .
      clauses: 2=in-S
    story.2:
      say: S em=i:em | V rất=very trân_trọng=value-verb | O lời_đề_nghị=offer-noun của=of anh=you:anh>your , | L2 nhưng=but>although | S2 em=i:em | V2 không=not nỡ=can:nỡ để=let:để | R2 gia_đình=family anh=you:anh>your | V2b thiếu_vắng=lack:thiếu_vắng>deprive | O2 anh=you:anh>companionship .
      clauses: 2=main
    story.3:
      say: S em=you:em | C chu_đáo=thoughtful quá=so-degree:quá , | L2 nhưng=but | X2 có_lẽ=perhaps | S2 em=you:em | V2 đánh_giá=estimate:đánh_giá>overestimate | M2 hơi=slightly cao=high | O2 sự_hy_sinh=sacrifice của=of mẹ_con_chị=we:mẹ_con_chị>our .
      clauses: 2=main
    story.4:
      say: T cuối_cùng=finally | S Tom=tom | V thú_nhận=confess | L2 rằng=that-clause | S2 những=PLURAL bài_hát=song sầu_muộn=melancholy của=of Omar=omar | V2 từng=once-formerly>once khiến=CAUSATIVE | R2 hai=two khách_hàng=customer | V2b bật_khóc=cry:bật_khóc .
      clauses: 2=O
    story.5:
      say: T bây_giờ=now | S Omar=omar | X chỉ=only | V chơi=play-music | Tb vào=at:vào giờ_đóng_cửa=closing-time , | L2 và=and | S2 khách=guest | V2 giải_tán=disperse | T2 trong_vòng=within vài=a-few phút=minute .
      clauses: 2=main
  questions:
    - Vì sao lúc đầu Tom từ chối? | Vì các bài hát của Omar từng khiến khách bật khóc. | Vì Omar đòi quá nhiều tiền. | Vì nhà hàng quá nhỏ.
    - Bây giờ Omar chơi đàn vào lúc nào? | Vào giờ đóng cửa. | Vào bữa trưa. | Chỉ vào dịp sinh nhật.

literature:
  title: Văn chương
  patterns:
    setting-a-scene:
      name: Tả cảnh
      shape:
        - P , S V
        - P V S
      notes: place-first existing-thing-after-verb no-linker-needed
    foreshadowing:
      name: Hé lộ điều sắp đến
      shape:
        - S đâu ngờ rằng S sẽ V
        - T , S sẽ V
      notes: foreshadow-with(đâu_ngờ) foreshadow-with(sẽ)
  sentences:
    setting-a-scene.1:
      say: S mặt_hồ=lake:mặt_hồ | V lấp_lánh=shimmer | P dưới=under>in ánh_trăng=moonlight , | L2 [ và=and ] | S2 tiếng=noise:tiếng chuông=bell xa_xăm=distant | V2 vang_vọng=echo-verb@literary-form(vang_vọng) | P2 khắp=through:khắp thung_lũng=valley .
      clauses: 2=main
      also:
        - (S V P / P , S V / S P V) , L2 (S2 V2 P2 / P2 (S2 V2))
        - mặt hồ lấp lánh ánh trăng, và tiếng chuông xa xăm vang vọng khắp thung lũng.
        - mặt hồ lấp lánh dưới ánh trăng, và tiếng chuông vang vọng xa xăm khắp thung lũng.
        - mặt hồ lấp lánh dưới ánh trăng, và vang vọng khắp thung lũng là tiếng chuông xa xăm.
      not: tiếng chuông xa_xăm > chuông tiếng xa_xăm @word-before-word(tiếng,chuông) / tiếng xa_xăm chuông @adjective-after-noun / tiếng chuông là xa_xăm @word-not-needed(là)
    setting-a-scene.2:
      say: P [ ở=at ] cuối=end vườn_cây_ăn_quả=orchard | V@verb-before-new-subject hiện_ra=appear:hiện_ra>stand | S@existing-thing-after-verb [ một=one ] ngôi=CLASSIFIER nhà=house khắc_khổ=austere | M với=with [ chiếc=CLASSIFIER ] cầu_thang=staircase gỗ=wood>wooden ọp_ẹp=rickety .
      also:
        - P , S (M V)
        - S (M V-P)
        - ở cuối vườn cây ăn quả hiện ra ngôi nhà khắc khổ với một chiếc cầu thang gỗ ọp ẹp.
      not: cầu_thang gỗ ọp_ẹp > gỗ cầu_thang ọp_ẹp / ọp_ẹp gỗ cầu_thang / ọp_ẹp cầu_thang gỗ @adjective-after-noun
    setting-a-scene.3:
      say: P bên_ngoài=outside-adv | S cuồng_phong=gale@literary-form(cuồng_phong) | V [ đang=PROGRESSIVE ] gào_thét=shout:gào_thét>blow , | L2 [ còn=whereas:còn>while ] | P2 bên_trong=inside-adv | S2 [ những=PLURAL ] lữ_khách=traveler | V2 co_cụm=huddle | P2b quanh=around [ một=one ] ngọn=CLASSIFIER nến=candle chập_chờn=flicker .
      clauses: 2=main
      also:
        - ((P S) V / S V P) , L2 (P2 S2) V2 P2b
        - bên ngoài cuồng phong gào thét, còn bên trong những lữ khách đang co cụm quanh một ngọn nến chập chờn.
        - (P S) V , L2 P2 , P2b , S2 V2
    setting-a-scene.4:
      say: P [ tít=high:tít ] phía_trên=over thị_trấn=town [ đang=PROGRESSIVE ] say_ngủ=sleep:say_ngủ@literary-form(say_ngủ) , | S [ một=one ] con=CLASSIFIER cú=owl đơn_độc=solitary | V đậu=perch | Pb trên=on ban_công=balcony sắt=iron cầu_kỳ=ornate .
      also:
        - S V Pb , P
        - (P , Pb / Pb , P) , S V
        - tít phía trên thị trấn say ngủ, một con cú đơn độc đang đậu trên ban công sắt cầu kỳ.
        - tít phía trên thị trấn đang say ngủ, một con cú đậu đơn độc trên ban công sắt cầu kỳ.
        - một con cú đơn độc đang đậu trên ban công sắt cầu kỳ, tít phía trên thị trấn say ngủ.
        - phía trên thị trấn đang say ngủ, một con cú đơn độc đậu tít trên ban công sắt cầu kỳ.
        - tít phía trên thị trấn đang say ngủ, con cú đơn độc đậu trên một ban công sắt cầu kỳ.
    setting-a-scene.5:
      say: S thuỷ_triều=tide | V [ đang=PROGRESSIVE ] rút=ebb , | L2 [ và=and ] | S2 bến_cảng=harbor vắng=empty:vắng | V2 nồng=smell:nồng | O2 mùi=smell-noun:mùi muối=salt .
      clauses: 2=main
      also:
        - S2 V2 O2 , L2 S V
        - thuỷ triều rút, và bến cảng vắng đang nồng mùi muối.
      not: nồng mùi muối > nồng muối mùi @word-before-word(mùi,muối) / nồng về mùi muối @word-not-needed(về) / là nồng mùi muối @word-not-needed(là)
    foreshadowing.1:
      say: S cô=she:cô | V đâu=not:đâu@foreshadow-with(đâu_ngờ) ngờ=suspect:ngờ>know | L2 [ rằng=that-clause ] | S2 chuyện_vặt=trifle này=this | V2 [ sẽ=FUTURE ] thay_đổi=change | O2 hướng_đi=course-direction [ của=of ] cuộc_đời=life mình=self>her .
      clauses: 2=O
      also:
        - đâu ngờ rằng chuyện vặt này sẽ thay đổi hướng đi của cuộc đời cô.
        - cô đâu ngờ rằng chuyện vặt này sẽ thay đổi hướng đi cuộc đời của mình.
        - cô đâu ngờ rằng chuyện vặt này sẽ thay đổi hướng đi của cuộc đời.
        - đâu ngờ rằng chuyện vặt này sẽ thay đổi hướng đi cuộc đời của cô.
        - cô đâu ngờ rằng chuyện vặt nhỏ này sẽ thay đổi hướng đi của cuộc đời mình.
      not: cô đâu ngờ > đâu cô ngờ @word-before-word(cô,đâu) / nhỏ cô ngờ @foreshadow-with(đâu_ngờ) / cô ở_đâu ngờ @word-for-this-sense(đâu,ở_đâu)
    foreshadowing.2:
      say: T nhiều=many năm=year sau=later , | S anh=he:anh | V sẽ=FUTURE@foreshadow-with(sẽ) nhớ_lại=remember:nhớ_lại | O nụ_cười=smile-noun khó_đoán=inscrutable của=of cô=she:cô>her | L2 và=and | T2 cuối_cùng=finally | V2 [ cũng=also ] hiểu=understand | O2 ý_nghĩa=meaning [ của=of nó=it>its ] .
      clauses: 2=main
      also:
        - S T V O L2 T2 V2 O2
        - nhiều năm sau, anh nhớ lại nụ cười khó đoán của cô và cuối cùng cũng hiểu ý nghĩa của nó.
        - nhiều năm sau, anh nhớ lại nụ cười khó đoán của cô và cuối cùng cũng sẽ hiểu ý nghĩa của nó.
        - sau nhiều năm, anh sẽ nhớ lại nụ cười khó đoán của cô và cuối cùng cũng hiểu ý nghĩa của nó.
      not: sẽ nhớ_lại > nhớ_lại sẽ @marker-before-verb(sẽ) / sẽ là nhớ_lại @word-not-needed(là) / sẽ sự nhớ_lại @word-not-needed(sự)
    foreshadowing.3:
      say: T khi_ấy=at-that-time , | S không_ai=nobody | P trong=in>of chúng_tôi=we | V ngờ=suspect:ngờ@foreshadow-with(ngờ) | L2 [ rằng=that-clause ] | S2 [ cơn=CLASSIFIER ] mưa=rain dịu_nhẹ=gentle | V2 [ lại=CONTRAST ] báo_hiệu=herald | O2 trận_lụt=flood thế_kỷ=century .
      clauses: 2=O
      also:
        - (T S P) V L2 S2 V2 O2
        - khi ấy, chúng tôi không ai ngờ rằng cơn mưa dịu nhẹ lại báo hiệu trận lụt thế kỷ.
        - chúng tôi khi ấy không ai ngờ rằng cơn mưa dịu nhẹ lại báo hiệu trận lụt thế kỷ.
    foreshadowing.4:
      say: S đó=that>it | V [ sẽ=FUTURE@foreshadow-with(sẽ) ] là=be | C mùa_hè=summer cuối_cùng=last | S2 họ=they>their | V2 [ ở=be:ở ] | P2 bên_nhau=together:bên_nhau | T trước=before sự_rạn_nứt=rift giữa=between hai=two gia_đình=family .
      clauses: 2=in-C
      also:
        - T , S V C S2 V2 P2
        - đó sẽ là mùa hè cuối cùng ở bên nhau trước sự rạn nứt giữa hai gia đình họ.
    foreshadowing.5:
      say: S thời_gian=time | T rốt_cuộc=eventually | V sẽ=FUTURE@foreshadow-with(sẽ) chứng_minh=prove>vindicate | S3 tôi=i | C3 đúng=right-person>vindicate , | L2 nhưng=but | T2 tối=evening:tối [ hôm=day:hôm ] đó=that | S2 lời_cảnh_báo=warning của=of tôi=i>my | V2 [ chỉ=only ] nhận_được=receive | O2 sự_nhạo_báng=derision .
      clauses: 3=O 2=main
      also:
        - (S T) V S3 C3 , L2 ((T2 S2) V2 O2 / S2 V2 O2 T2)
        - thời gian sẽ chứng minh tôi đúng, nhưng tối hôm đó lời cảnh báo của tôi chỉ nhận được sự nhạo báng.
        - thời gian sẽ chứng minh rốt cuộc tôi đúng, nhưng tối hôm đó lời cảnh báo của tôi chỉ nhận được sự nhạo báng.
      not: sẽ chứng_minh > chứng_minh sẽ @marker-before-verb(sẽ) / sẽ bị chứng_minh @word-not-needed(bị) / sẽ để chứng_minh @plain-verb-with(sẽ)
    story.1:
      say: S sương_mù=fog | V giăng=lie:giăng | P trên=on>over sông=river , | S2 một=one bóng_người=figure-person lẻ_loi=forlorn | V2 ngồi=sit | V2b đợi=wait | O2 chuyến=CLASSIFIER xe_buýt=bus cuối_cùng=last .
      clauses: 2=main
    story.2:
      say: S đó=that>it | V là=be | C Leo=leo , | V2 đang=PROGRESSIVE trăn_trở=brood | O2 về=about cuốn=CLASSIFIER tiểu_thuyết=novel | L3 mà=RELATIVE | S3 chín=nine nhà_xuất_bản=publisher | V3 đã=PAST>already từ_chối=refuse>reject .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S anh=he:anh | V để_lại=leave-behind | O tập=CLASSIFIER bản_thảo=manuscript | P trên=on ghế_băng=bench , | V2 đâu=not:đâu ngờ=suspect:ngờ>know | L3 rằng=that-clause | T3 chỉ=only trong_vòng=within một=one tuần=week | S3 nó=it | V3 sẽ=FUTURE trở_về=return .
      clauses: 3=O2
    story.4:
      say: S bác=CLASSIFIER tài_xế=driver xe_buýt=bus | V nhặt_được=find:nhặt_được | O nó=it , | V2 đọc=read | T2 thâu_đêm=overnight | L3 rồi=then:rồi>and | V3 đưa=hand-verb | R3 cho=to:cho con_gái=daughter , một=one biên_tập_viên=editor .
      clauses: 2=main 3=main
    story.5:
      say: S nó=it | V trở_về=return | M cùng=with:cùng một=one bản=CLASSIFIER hợp_đồng=contract và=and lời_nhắn=note của=of bác=CLASSIFIER tài_xế=driver | V2 đòi=demand đọc=read | O2 phần_tiếp_theo=sequel .
      clauses: 2=in-M
  questions:
    - Leo để lại bản thảo ở đâu? | Trên ghế băng. | Trên xe buýt. | Trong thư viện.
    - Biên tập viên là ai? | Con gái bác tài xế. | Vợ bác tài xế. | Một người bạn của Mia.

layers:
  title: Nhiều tầng ý
  patterns:
    nested-clauses:
      name: Lồng ý này vào ý khác
      shape: S V rằng S mà S V là C
      notes: nested-clauses that-clause-with(rằng) relative-with(mà)
    the-aside:
      name: Chêm một lời nhận xét
      shape:
        - S , phải nói là , V
        - S , như S biết , C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S em=i:em | V nghi=suspect | L2 [ là=that-clause:là@nested-clauses ] | S2 người=person>man | V3 bán=sell | R3 cho=to:cho chúng_mình=we:chúng_mình | O3 [ chiếc=CLASSIFIER ] đồng_hồ=clock cổ=antique này=this | V2 [ đã=PAST ] bịa_ra=fabricate | O2 toàn_bộ=whole câu_chuyện=story:câu_chuyện về=about nguồn_gốc=origin [ của=of nó=it>its ] .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 V3 O3 R3 V2 O2
        - em nghi là người đã bán cho chúng mình chiếc đồng hồ cổ này bịa ra toàn bộ câu chuyện về nguồn gốc của nó.
        - em nghi là người đã bán chiếc đồng hồ cổ này cho chúng mình bịa ra toàn bộ câu chuyện về nguồn gốc của nó.
        - em nghi là người bán cho chúng mình chiếc đồng hồ cổ này đã bịa ra toàn bộ câu chuyện nguồn gốc của nó.
      not: là người bán > là người ai bán @word-not-needed(ai) / là bán người @relative-after-noun / người là bán @linker-first
    nested-clauses.2:
      say: S [ bà=CLASSIFIER ] giám_tuyển=curator | V thừa_nhận=admit | L2 [ rằng=that-clause@nested-clauses ] | S2 [ chiếc=CLASSIFIER ] bình=vase | L3 [ mà=RELATIVE ] | S3 bảo_tàng=museum | V3 [ đã=PAST ] mua=buy | V2 là=be | C2 bản_sao_chép=copy-imitation .
      clauses: 2=O 3=in-S2
      also: bà giám tuyển đã thừa nhận rằng chiếc bình mà bảo tàng mua là bản sao chép.
      not: rằng chiếc bình mà > mà chiếc bình rằng @that-clause-with(rằng) / rằng mà chiếc bình @relative-after-noun / rằng chiếc bình rằng @word-for-this-sense(mà,rằng)
    nested-clauses.3:
      say: S chị=you:chị | V [ có=QUESTION ] biết=know | L2 [ liệu=whether@nested-clauses ] | S2 [ những=PLURAL ] tài_xế=driver | L3 có=have>whose-link | S3 xe_tải=truck | V3 va_chạm=collide | T3 hôm_qua=yesterday | V2 [ có=QUESTION ] còn=still:còn ở=be:ở | P2 bệnh_viện=hospital | X không=QUESTION ?
      clauses: 2=O 3=in-S2
      also:
        - S V S2 L3 S3 V3 T3 L2 V2 P2 X
        - S V L2 S2 T3 L3 S3 V3 V2 P2 X
        - S V L2 S2 S3 V3 T3 V2 P2 X ~L3
    nested-clauses.4:
      say: S tôi=i | C [ rất=very ] mừng=glad | L2 vì=because>that-clause@nested-clauses | S2 chương=chapter | L3 [ mà=RELATIVE ] | S3 biên_tập_viên=editor [ của=of tôi=i>my ] | V3 coi=consider-regard | C3 là=be thừa=superfluous | V2 [ lại=CONTRAST ] được=get:được+PASSIVE>become | E2@word-before-word(độc_giả,yêu_thích) độc_giả=reader | V2b yêu_thích=favorite nhất=most .
      clauses: 3=in-S2
      also:
        - tôi mừng vì chương mà biên tập viên của tôi coi là thừa lại được độc giả rất yêu thích.
        - tôi rất mừng vì chương mà biên tập viên của tôi coi là thừa lại được độc giả yêu thích.
    nested-clauses.5:
      say: S [ các=PLURAL ] bác_sĩ=doctor | V cảnh_báo=warn | L2 [ rằng=that-clause@nested-clauses ] | S2 [ những=PLURAL ] người=people:người | V3 ngủ=sleep | M3 quá=too ít=little-amount | V2 dễ_bị=prone | O2 nhiễm_trùng=infection | M2 [ hơn=more ] .
      clauses: 2=O 3=in-S2
      also:
        - các bác sĩ cảnh báo rằng những người ngủ ít quá dễ bị nhiễm trùng hơn.
        - các bác sĩ cảnh báo rằng những người quá ít ngủ dễ bị nhiễm trùng hơn.
        - những bác sĩ cảnh báo rằng người ngủ quá ít dễ bị nhiễm trùng hơn.
      not: những người ngủ quá ít > ngủ quá ít những người @relative-after-noun / những người rằng ngủ quá ít @word-not-needed(rằng) / người những ngủ quá ít @word-before-noun(những)
    the-aside.1:
      say: S quyết_định=decision [ đó=that ] , | X@aside-after-phrase phải=must nói=say [ là=that-clause:là ] , | V [ đã=PAST ] [ được=get:được+PASSIVE ] đưa_ra=make:đưa_ra | M quá=too nhanh=quickly | L2 mà_không=without | V2 tham_vấn=consultation | O2 [ ai=anyone:ai>any ] .
      also:
        - X S V M L2 V2 O2
        - S V X M L2 V2 O2
        - quyết định đó, phải nói là, đã được đưa ra nhanh quá mà không tham vấn ai.
        - quyết định đó, phải nói là, đã bị đưa ra quá nhanh mà không tham vấn ai.
        - phải nói là quyết định đó đã bị đưa ra quá nhanh mà không tham vấn ai.
      not: phải nói là > nói phải là @word-before-word(phải,nói) / phải bị nói là @word-not-needed(bị) / phải để nói là @plain-verb-with(phải)
    the-aside.2:
      say: S anh_trai=older-brother tôi=i>my , | X2@comment-first nhân_tiện=incidentally [ nói_thêm=add:nói_thêm ] , | V2 [ vốn=RELATIVE@extra-information ] chúa_ghét=abhor | O2 [ những=PLURAL ] bài_phát_biểu=speech dài=long , | V [ đã=PAST ] nói=speak | T@duration-after-verb gần=almost:gần hai=two tiếng=hour:tiếng .
      clauses: 2=in-S
      also:
        - X2 , S , V2 O2 , V T
        - S , V2 O2 , X2 , V T
        - anh trai tôi, nhân tiện nói thêm, vốn đã chúa ghét những bài phát biểu dài, nói gần hai tiếng.
    the-aside.3:
      say: S con_đường=road núi=mountain [ ấy=that:ấy ] , | L2 như=as@aside-after-phrase | S2 cô=you:cô | X2 có_lẽ=probably | V2 [ còn=still:còn ] nhớ=remember , | C khét_tiếng=notoriously hiểm_trở=treacherous | T [ vào=in:vào ] mùa_đông=winter .
      also:
        - L2 (S2 X2) V2 , (S C T / (S T) C)
        - S , L2 (S2 X2) V2 , (C T)
        - S C T , L2 (S2 X2) V2
        - con đường núi ấy, như cô có lẽ còn nhớ, hiểm trở khét tiếng vào mùa đông.
        - T , S , L2 (S2 X2) V2 , C
        - như cô có lẽ còn nhớ, con đường núi ấy hiểm trở khét tiếng vào mùa đông.
        - (S2 X2) V2 , (S C T / (S T) C) ~L2
      not: như cô có_lẽ còn nhớ > cô có_lẽ còn nhớ như @linker-first / bằng cô có_lẽ còn nhớ @word-for-this-sense(như,bằng) / như cô có_lẽ nhớ còn @word-before-word(còn,nhớ)
    the-aside.4:
      say: S cô_ấy=she>her | C giống=like-similar:giống>resemblance mẹ=mother , | S2 tôi=i@aside-after-phrase | V2 không=not nói_quá=exaggerate | X2 [ đâu=EMPHASIS ] , | M đến_mức=so-degree:đến_mức>really lạ_lùng=uncanny .
      clauses: 2=main
      also:
        - S C M , S2 V2 X2
        - S2 V2 X2 , S C M
        - S , S2 V2 X2 , C M
    the-aside.5:
      say: S phương_pháp=method của=of chúng_tôi=we>our , | L2 nếu=if@aside-after-phrase | V2 có_thể=can gọi=call-name | O2 [ đó=that>it ] | C2 là=be phương_pháp=method , | T lúc_đầu=at-first | C khá=rather tuỳ_tiện=haphazard .
      also:
        - (T S) , L2 V2 O2 C2 , C
        - S , L2 V2 O2 C2 , C T
        - (T S) C , L2 V2 O2 C2
        - L2 V2 O2 C2 , (T S) C
        - phương pháp lúc đầu của chúng tôi, nếu có thể gọi đó là phương pháp, khá tuỳ tiện.
      not: nếu có_thể gọi > có_thể gọi nếu @linker-first / nếu gọi có_thể @word-before-word(có_thể,gọi) / nếu rằng có_thể gọi @word-not-needed(rằng)
    story.1:
      say: S Leo=leo | V sợ=fear-verb | L2 rằng=that-clause | S2 những=PLURAL người=CLASSIFIER bạn=friend | V3 đã=PAST truyền_cảm_hứng=inspire | O3 cho=for các=PLURAL nhân_vật=character-story của=of anh=he:anh>his | V2 sẽ=FUTURE phật_ý=resent:phật_ý | M2 vì=because-of bức=CLASSIFIER chân_dung=portrait của=of họ=they>their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S cuốn=CLASSIFIER tiểu_thuyết=novel , | X@aside-after-phrase phải=must thừa_nhận=admit , | V đã=PAST miêu_tả=describe | M chi_tiết=in-detail | O mọi=all:mọi thói_tật=idiosyncrasy của=of họ=they>their .
    story.3:
      say: S anh=he:anh>his | C hoảng_hốt=consternation:hoảng_hốt | L2 khi=when-link | S2 cô_Novak=ms-novak , | S2b@aside-after-phrase nguyên_mẫu=model-original của=of vị=CLASSIFIER nữ_hoàng=queen kiêu_kỳ=haughty , | V2 yêu_cầu=ask-request:yêu_cầu | V2b gặp=meet>see | O2 anh=he:anh .
    story.4:
      say: S cô=i:cô | V nghĩ=think | S2 vị=CLASSIFIER nữ_hoàng=queen , | L3 người=person+RELATIVE mà=RELATIVE | S3 ai=who>everyone | V3 cũng=also bảo=call-name:bảo | C3 là=be khó_tính=difficult:khó_tính , | V2 là=be | C2 nhân_vật=character-story duy_nhất=sole biết_lẽ_phải=sensible của=of cháu=you:cháu>your .
      clauses: 2=O 3=in-S2
    story.5:
      say: T rồi=then:rồi , | M@manner-before-verb không=not>without một=one lời=word:lời trách_móc=reproach , | S cô=she:cô | V đưa=hand-verb | R anh=he:anh | O danh_sách=list bốn_mươi=forty lỗi=mistake chính_tả=spelling .
  questions:
    - Cô Novak nghĩ gì về vị nữ hoàng? | Bà ấy biết lẽ phải. | Bà ấy độc ác. | Bà ấy nhạt nhẽo.
    - Cô đưa cho Leo cái gì? | Một danh sách lỗi. | Một lá thư của luật sư. | Một cuốn sách để ký tặng.

near-misses:
  title: Trong gang tấc
  patterns:
    deciding-factor:
      name: Nêu yếu tố quyết định
      shape:
        - nếu không nhờ … thì S đã V
        - nếu không vì … thì S đã V
      notes: were-it-not-with(nếu_không_nhờ) unreal-result-with(đã)
    on-the-verge:
      name: Việc sắp sửa xảy ra
      shape:
        - S sắp V
        - S suýt V
        - S đứng bên bờ vực …
      notes: on-the-verge-with(sắp) nearly-with(suýt) on-the-verge-with(bên_bờ_vực)
  sentences:
    deciding-factor.1:
      say: L2 nếu=if | V2 không=not nhờ=owing-to:nhờ@were-it-not-with(nếu_không_nhờ) | O2 khoản_trợ_cấp=subsidy hằng_năm=annual | L@correlative-opens-main(thì) [ thì=then:thì ] | S nhà_hát=theater | V đã=PAST đóng_cửa=close:đóng_cửa | T từ_lâu=long-ago .
      also:
        - S V T L2 V2 O2
        - L2 V2 O2 L (S T) V
        - S L2 V2 O2 L V T
        - V2 O2 L S V T ~L2
      not: nếu không nhờ > không nếu nhờ @linker-first / nếu nhờ không @negation-before-verb / nếu không nhờ của @word-not-needed(của)
    deciding-factor.2:
      say: L2 nếu=if | V2 không=not nhờ=owing-to:nhờ@were-it-not-with(nếu_không_nhờ) | O2 lời_chỉ_bảo=counsel sáng_suốt=wise của=of cô=you:cô>your | L@correlative-opens-main(thì) [ thì=then:thì ] | S cháu=i:cháu | V đã=PAST ký=sign | O hợp_đồng=contract đó=that | X [ rồi=already ] .
      also:
        - S V O X L2 V2 O2
        - V2 O2 L S V O X ~L2
        - S , L2 V2 O2 , V O X
        - L2 V2 O2 L O S V X
      not: thì cháu đã ký > thì cháu ký đã @marker-before-verb(đã) / nên cháu đã ký / nhưng cháu đã ký @fixed-pair(nếu,thì)
    deciding-factor.3:
      say: L2 nếu=if | V2 không=not vì=because-of@were-it-not-with(nếu_không_vì) | O2 [ việc=NOMINALIZER ] rửa=wash bát_đĩa=dishes cực_nhọc=drudgery:cực_nhọc hằng_ngày=daily | L@correlative-opens-main(thì) [ thì=then:thì ] | S công_việc=job của=of tôi=i>my | C đã=PAST hoàn_hảo=perfect .
      also:
        - S C L2 V2 O2
        - nếu không vì việc rửa bát đĩa hằng ngày cực nhọc thì công việc của tôi đã hoàn hảo.
        - nếu không vì việc hằng ngày rửa bát đĩa cực nhọc thì công việc của tôi đã hoàn hảo.
    deciding-factor.4:
      say: L2 nếu=if | V2 không_có=without:không_có@were-it-not-with(nếu_không_có) | O2 sự_nhanh_nhẹn=agility đáng_nể=remarkable của=of thủ_môn=goalkeeper | L@correlative-opens-main(thì) [ thì=then:thì ] | S chúng_tôi=we | V đã=PAST thua=lose-game | O trận_chung_kết=final-match .
      also:
        - S V O L2 V2 O2
        - V2 O2 L S V O ~L2
        - S L2 V2 O2 L V O
      not: thì chúng_tôi đã thua > thì chúng_tôi thua đã @marker-before-verb(đã) / chúng_tôi đã thì thua @correlative-opens-main(thì) / nhưng chúng_tôi đã thua @fixed-pair(nếu,thì)
    deciding-factor.5:
      say: L2 nếu=if | V2 không=not vì=because-of@were-it-not-with(nếu_không_vì) | O2 tính_nhút_nhát=timidity | L@correlative-opens-main(thì) [ thì=then:thì ] | S mọi_người=everyone | V đã=PAST biết=know | O [ đến=to>about ] năng_khiếu=aptitude âm_nhạc=music:âm_nhạc của=of anh_ấy=he>his .
      also:
        - S V O L2 V2 O2
        - nếu không vì tính nhút nhát của anh ấy thì mọi người đã biết đến năng khiếu âm nhạc.
    on-the-verge.1:
      say: S công_ty=company | V [ đang=PROGRESSIVE ] [ đứng=stand>be ] | P bên=next-to:bên bờ_vực=verge@on-the-verge-with(bên_bờ_vực) sụp_đổ=collapse-noun:sụp_đổ | L2 thì=then:thì>when-link | S2 một=one nhà_hảo_tâm=philanthropist | V2 trả=pay [ hết=RESULTATIVE ] | O2 nợ=debt .
      clauses: 2=main
      also:
        - công ty đang đứng bên bờ vực sụp đổ thì một nhà hảo tâm trả nợ hết.
        - công ty đang đứng bên bờ vực sụp đổ thì nhà hảo tâm trả hết nợ.
      not: bên bờ_vực sụp_đổ > bên sụp_đổ bờ_vực @word-before-word(bờ_vực,sụp_đổ) / bờ_vực bên sụp_đổ @word-before-noun(bên) / bằng bờ_vực sụp_đổ @fixed-expression(bên_bờ_vực)
    on-the-verge.2:
      say: S [ những=PLURAL ] [ con=CLASSIFIER ] sông=river này=this | V từng=once-formerly>formerly đầy_ắp=teem | O [ các=PLURAL ] loài=species cá=fish | L2 [ mà=RELATIVE ] | T2 nay=now:nay | V2 đang=PROGRESSIVE [ đứng=stand>be ] | P2 bên=next-to:bên bờ_vực=verge@on-the-verge-with(bên_bờ_vực) tuyệt_chủng=extinction .
      clauses: 2=in-O
      also:
        - các con sông này từng đầy ắp những loài cá mà nay đang đứng bên bờ vực tuyệt chủng.
        - những con sông này từng đầy ắp các loài cá mà nay đứng bên bờ vực tuyệt chủng.
    on-the-verge.3:
      say: S tôi=i | V sắp=about-to>verge@on-the-verge-with(sắp) khiển_trách=rebuke | O trợ_lý=assistant | L2 thì=then:thì>when-link | V2 nhận_thấy=notice | O2 lỗi=mistake của_chính_mình=own .
      clauses: 2=main
      also: V O L2 S V2 O2
      not: sắp khiển_trách > khiển_trách sắp @marker-before-verb(sắp) / sắp để khiển_trách / sắp của khiển_trách @plain-verb-with(sắp)
    on-the-verge.4:
      say: T sau=after nhiều=many năm=year phỏng_đoán=conjecture , | S [ các=PLURAL ] nhà_khoa_học=scientist | V sắp=about-to>verge@on-the-verge-with(sắp) giải_mã=unravel [ được=RESULTATIVE ] | O bí_ẩn=mystery [ này=this ] .
      also:
        - S V O T
        - S , T , V O
      not: sắp giải_mã > giải_mã sắp @marker-before-verb(sắp) / sắp để giải_mã / sắp là giải_mã @plain-verb-with(sắp)
    on-the-verge.5:
      say: S cô_ấy=she | C sung_sướng=elated | M vì=because-of>by tin=news đó=that | L2 đến_nỗi=so-degree:đến_nỗi>that-clause | V2 suýt=almost:suýt>verge@nearly-with(suýt) khóc=cry>tear .
      also:
        - S C L2 V2 M
        - M , S C L2 V2
        - S M C L2 V2
    story.1:
      say: S Tom=tom | V sắp=about-to>verge ngủ_thiếp_đi=fall-asleep | L2 thì=then:thì>when-link | S2 con=CLASSIFIER chó=dog của=of anh=he:anh>his | V2 bắt_đầu=begin | V2b sủa=bark | M2 điên_cuồng=hysterically .
      clauses: 2=main
    story.2:
      say: V2 không=not dỗ=calm-verb nổi=can:nổi>unable | O2 con_vật=animal , | S anh=he:anh | M miễn_cưỡng=reluctantly | V đi_theo=follow | O nó=it | P đến=to nhà_hàng=restaurant .
    story.3:
      say: P trong=in bếp=kitchen , | S một=one chiếc=CLASSIFIER khăn=towel cháy_sém=singe trên=on bếp_lò=stove nóng=hot | V sắp=about-to bốc_cháy=catch-fire .
    story.4:
      say: L2 nếu=if | V2 không=not nhờ=owing-to:nhờ | O2 chú=CLASSIFIER chó=dog anh_hùng=heroic | L@correlative-opens-main(thì) thì=then:thì | S Tom=tom | V đã=PAST mất=lose | O tất_cả=everything:tất_cả .
    story.5:
      say: L tuy_nhiên=however , | S người_hùng=hero-brave | V chẳng=not:chẳng để_ý=notice:để_ý>ignore | O đến=to bếp_lò=stove | L2 mà=but-rather>and | M2 cứ=DURATIVE thẫn_thờ=wistfully | V2 ngắm_nhìn=gaze | O2 cái=CLASSIFIER tủ_lạnh=refrigerator .
      clauses: 2=main
  questions:
    - Cái gì sắp bốc cháy? | Một chiếc khăn. | Một tấm rèm. | Một cuốn thực đơn.
    - Thật ra con chó quan tâm đến cái gì? | Cái tủ lạnh. | Làn khói. | Một con mèo ở bên ngoài.

economy:
  title: Kiệm lời
  patterns:
    leaving-out-repeats:
      name: Lược bỏ phần lặp lại
      shape:
        - S V O , còn S thì O
        - S V O , người thì O
      notes: repeat-left-out topic-marker(thì)
    former-and-latter:
      name: Nhắc lại theo thứ tự
      shape:
        - cái trước C , cái sau C
        - S và S lần lượt V O và O
      notes: former-latter-with(cái_trước,cái_sau) respectively-with(lần_lượt)
  sentences:
    leaving-out-repeats.1:
      say: S có_người=someone:có_người>some+people | V tìm_thấy=find | O hạnh_phúc=happiness | P trong=in sự_ngẫu_hứng=spontaneity , | S2 người=person khác=other thì=TOPIC@repeat-left-out | P2 trong=in [ một=one ] nếp_sống=routine [ được=get:được+PASSIVE ] sắp_đặt=plan-verb:sắp_đặt cẩn_thận=carefully .
      clauses: 2=main
      also:
        - S V O P2 , S2 P
        - có người tìm thấy hạnh phúc trong sự ngẫu hứng, người khác trong một nếp sống được sắp đặt cẩn thận.
        - có người tìm thấy hạnh phúc trong sự ngẫu hứng, người khác thì trong một nếp sống được cẩn thận sắp đặt.
      not: người khác thì > thì người khác @topic-marker(thì) / khác người thì @adjective-after-noun / người khác rằng @word-for-this-sense(thì,rằng)
    leaving-out-repeats.2:
      say: S em_gái=younger-sister tôi=i>my | V có=have | O khiếu=knack | M [ về=about>for ] khoa_học=science , | L2 còn=and:còn | S2 tôi=i thì=TOPIC@repeat-left-out | M2@manner-after-subject về=about>for nấu_ăn=cooking .
      clauses: 2=main
      also:
        - em gái tôi có khiếu về khoa học, còn tôi về nấu ăn.
        - tôi có khiếu về nấu ăn, còn em gái tôi thì về khoa học.
        - S V O M , S2 M2 ~L2
        - em gái tôi có khiếu về khoa học, còn tôi thì nấu ăn.
        - em gái tôi thì có khiếu về khoa học, còn tôi về nấu ăn.
      not: còn tôi thì > còn thì tôi @topic-marker(thì) / vẫn tôi thì @word-for-this-sense(còn,vẫn) / còn tôi rằng @word-for-this-sense(thì,rằng)
    leaving-out-repeats.3:
      say: S nhà_phê_bình=critic đầu_tiên=first | V gọi=call-name | O [ cuốn=CLASSIFIER ] tiểu_thuyết=novel | C là=be trữ_tình=lyrical , | S2 người=person@stand-in-word(người) thứ_hai=second | V2 bảo=call-name:bảo | C2 uỷ_mị=sentimental:uỷ_mị , | L3 [ còn=and:còn ] | S3 người=person thứ_ba=third | V3 bảo=call-name:bảo | C3 tẻ_nhạt=tedious .
      clauses: 2=main 3=main
      also:
        - nhà phê bình đầu tiên bảo cuốn tiểu thuyết trữ tình, người thứ hai bảo uỷ mị, còn người thứ ba gọi là tẻ nhạt.
        - nhà phê bình đầu tiên bảo cuốn tiểu thuyết trữ tình, người thứ hai gọi là uỷ mị, còn người thứ ba bảo tẻ nhạt.
        - S V O C , S2 C2 , L3 S3 C3 ~V2 ~V3
        - S V O C , S2 V2 C2 , L3 S3 C3 ~V3
      notes: repeat-left-out
    leaving-out-repeats.4:
      say: S chúng_tôi=we | V [ đã=PAST ] dành=allot | O hai=two giờ=hour | R cho=to:cho bài_thuyết_trình=presentation | L2 và=and@repeat-left-out | O2@object-before-receiver chỉ=only mười=ten phút=minute | R2@receiver-after-object cho=to:cho [ phần=part ] câu_hỏi=question .
      clauses: 2=main
      also:
        - S V R O L2 (R2 O2)
        - chúng tôi đã dành chỉ mười phút cho phần câu hỏi và hai giờ cho bài thuyết trình.
        - chúng tôi chỉ dành mười phút cho phần câu hỏi và hai giờ cho bài thuyết trình.
    leaving-out-repeats.5:
      say: S cô_ấy=she | V [ đã=PAST ] có_thể=can giả_vờ=feign | O ốm=sick>illness | L2 để=so-that | V2 tránh=avoid | O2 cuộc_họp=meeting , | L3 nhưng=but | S3 [ cô_ấy=she ] | V3 không=not làm=do>choose | O3 [ vậy=thus:vậy@stand-in-word(vậy) ] .
      clauses: 3=main
      also:
        - L2 V2 O2 , S V O , L3 S3 V3 O3
        - cô ấy có thể giả vờ ốm để tránh cuộc họp, nhưng cô ấy đã không làm vậy.
      not: không làm vậy > không vậy làm @object-after-verb / làm không vậy @negation-before-verb / không làm để @stand-in-word(vậy)
    former-and-latter.1:
      say: S tôi=i | V có=have | O một=one con=CLASSIFIER mèo=cat và=and một=one con=CLASSIFIER chó=dog , | S2 con=CLASSIFIER thứ_nhất=first:thứ_nhất>former-first@former-latter-with(thứ_nhất,thứ_hai) [ thì=TOPIC ] | C2 lười=lazy , | L3 [ còn=and:còn ] | S3 con=CLASSIFIER thứ_hai=second>latter [ thì=TOPIC ] | C3 hiếu_động=energetic .
      clauses: 2=main 3=main
      not: con thứ_hai > thứ_hai con @word-after-noun(thứ_hai) / cái thứ_hai @classifier-for-noun(con,chó) / quả thứ_hai @classifier-for-noun(con,chó)
    former-and-latter.2:
      say: S toà_nhà=building chính=main và=and khu_nhà_phụ=annex | X lần_lượt=respectively@respectively-with(lần_lượt) | V có=have | O hai_mươi=twenty và=and mười_hai=twelve phòng=room .
      also:
        - S V X O
        - khu nhà phụ và toà nhà chính lần lượt có mười hai và hai mươi phòng.
      not: lần_lượt có > lần_lượt ở @have-with(có) / sự lần_lượt có @word-not-needed(sự) / lần có @word-for-this-sense(lần_lượt,lần)
    former-and-latter.3:
      say: L2 nếu=if | V2 [ phải=must ] chọn=choose | O2 giữa=between lời_nịnh_hót=flattery và=and lời_phê_bình=criticism thẳng_thắn=candid , | S tôi=i | V thích=like>prefer | O cái_sau=latter@former-latter-with(cái_trước,cái_sau) | M [ hơn=more>prefer ] .
      also: O2 , L2 V2 , S V O M
      not: cái_sau > sau_khi @word-for-this-sense(cái_sau,sau_khi) / sau_đó @word-for-this-sense(cái_sau,sau_đó) / sau @word-needed(cái)
    former-and-latter.4:
      say: S con_trai=son và=and con_gái=daughter [ của=of ] họ=they>their | X lần_lượt=respectively@respectively-with(lần_lượt) | V theo_học=study:theo_học | O động_vật_học=zoology và=and nhân_học=anthropology .
      also:
        - S V X O
        - con gái và con trai của họ lần lượt theo học nhân học và động vật học.
    former-and-latter.5:
      say: S chúng_tôi=we | V [ đã=PAST ] cân_nhắc=consider | O [ cả=both:cả ] gỗ=wood lẫn=and:lẫn thép=steel , | L2 nhưng=but | S2 chỉ=only [ có=exist ] loại=kind sau=latter:sau@former-latter-with(loại_trước,loại_sau) | C2 [ mới=FOCUS ] đủ=sufficiently bền=durable .
      clauses: 2=main
      also: chúng tôi đã có cân nhắc cả gỗ lẫn thép, nhưng chỉ loại sau mới đủ bền.
    story.1:
      say: S Tom=tom và=and Omar=omar | V tham_gia=take-part | O cuộc_thi=contest nấu=cook súp=soup , | S2 người=person thứ_nhất=first:thứ_nhất>former-first thì=TOPIC | M2@manner-after-subject đầy=full tự_tin=confidently , | S3 người=person thứ_hai=second>latter thì=TOPIC | M3@manner-after-subject do_nhầm_lẫn=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V mang=bring đến=DIRECTIONAL | O cả=even:cả một=one bộ_sưu_tập=collection đồ_sộ=formidable các=PLURAL gia_vị=spice hiếm=rare , | L2 còn=and:còn | S2 Omar=omar thì=TOPIC | O2 duy_nhất=sole một=one củ=CLASSIFIER hành_tây=onion .
      clauses: 2=main
    story.3:
      say: M trước=in-front:trước sự_kinh_ngạc=amazement của=of mọi_người=everyone , | S anh=CLASSIFIER đầu_bếp=cook-noun và=and anh=CLASSIFIER giáo_viên=teacher | X lần_lượt=respectively | V về=finish-rank:về | C nhì=second:nhì và=and nhất=first:nhất .
    story.4:
      say: S Omar=omar | C tá_hoả=aghast | L2 khi=when-link | V2 phát_hiện=discover | S3 mình=self>he | V3 đã=PAST bưng=carry:bưng | O3 nồi=pot súp=soup dự_phòng=spare của=of Tom=tom | R3 cho=to:cho giám_khảo=judge-contest .
      clauses: 3=O2
    story.5:
      say: V2 thua=lose-game | O2 chính=EMPHASIS mình=self , | S Tom=tom | C rất=very rộng_lượng=magnanimous , | L3 nên=so | S3 anh=he:anh | V3 giữ=keep | O3 huy_chương=medal , | L4 còn=and:còn | S4 Omar=omar thì=TOPIC | V4 được=get:được>keep | O4 bó=CLASSIFIER hoa=flower .
      clauses: 3=main 4=main
  questions:
    - Vì sao Omar thắng? | Vì anh mang nhầm súp của Tom đi thi. | Vì anh dùng gia vị hiếm. | Vì giám khảo mê hành tây.
    - Omar được giữ cái gì? | Bó hoa. | Tấm huy chương. | Cái nồi.

the-last-word:
  title: Lời cuối
  patterns:
    conceding-then-returning:
      name: Thừa nhận một ý rồi trở lại ý mình
      shape:
        - đành rằng S C , nhưng S vẫn V
        - đúng là S V , nhưng S V
      notes: concede-return-with(đành_rằng,nhưng) concede-return-with(đúng_là,nhưng)
    all-the-more:
      name: Nêu lý do khiến ý càng mạnh hơn
      shape:
        - S lại càng C vì S V
        - S càng V O hơn vì S V
      notes: all-the-more-with(càng) reason-with(vì)
  sentences:
    conceding-then-returning.1:
      say: X đành_rằng=admittedly@concede-return-with(đành_rằng,nhưng) | S phương_pháp=method [ này=this ] | C [ đã=already:đã ] lỗi_thời=outmoded , | L2 nhưng=but | S2 [ nó=it ] | X2 vẫn=still | C2 hiệu_quả=work-function:hiệu_quả | M2 hơn=than mọi=every:mọi>any cách=way khác=other .
      clauses: 2=main
      also:
        - S X C , L2 S2 X2 C2 M2
        - đành rằng cách này đã lỗi thời, nhưng nó vẫn hiệu quả hơn mọi phương pháp khác.
      not: nhưng nó vẫn > nên nó vẫn / thì nó vẫn @fixed-pair(đành_rằng,nhưng) / nhưng vẫn nó @word-before-word(nó,vẫn)
    conceding-then-returning.2:
      say: X@comment-first đúng_là=true:đúng_là@concede-return-with(đúng_là,nhưng) | S nhiều=many nhiệm_vụ=task | V có_thể=can [ được=get:được+PASSIVE ] tự_động_hoá=automate , | L2 nhưng=but | S2 óc_phán_đoán=judgment [ của=of ] con_người=human | X2 vẫn=still>remain | C2 tối_quan_trọng=paramount .
      clauses: 2=main
      also:
        - S X V , L2 S2 X2 C2
        - đúng là có thể tự động hoá được nhiều nhiệm vụ, nhưng óc phán đoán của con người vẫn tối quan trọng.
        - đúng là nhiều nhiệm vụ có thể tự động hoá được, nhưng óc phán đoán của con người vẫn tối quan trọng.
        - nhiều nhiệm vụ đúng là có thể tự động hoá được, nhưng óc phán đoán của con người vẫn tối quan trọng.
    conceding-then-returning.3:
      say: S ông_ấy=he:ông_ấy | X có_thể=may@concede-return-with(có_thể,nhưng) | V là=be | C [ một=one ] người_ẩn_dật=recluse , | L2 nhưng=but | T2 chưa_bao_giờ=never:chưa_bao_giờ | V2 từ_chối=refuse | V2b giúp=help | O2 hàng_xóm=neighbor .
      clauses: 2=main
      also:
        - X S V C , L2 T2 V2 V2b O2
        - X V C , L2 (S T2) V2 V2b O2
      not: nhưng chưa_bao_giờ từ_chối > thì chưa_bao_giờ từ_chối @contrast-with(nhưng) / nhưng từ_chối chưa_bao_giờ @frequency-before-verb / chưa_bao_giờ nhưng từ_chối @linker-between-clauses
    conceding-then-returning.4:
      say: S em=i:em | V công_nhận=concede@concede-return-with(công_nhận,nhưng) | L2 [ là=that-clause:là ] | S2 anh=you:anh | C2 [ đã=PAST ] mệt=tired , | L3 nhưng=but | S3 [ điều=thing:điều đó=that ] | V3 không=not bào_chữa=excuse-verb [ được=can:được ] | O3 [ cho=for ] [ những=PLURAL ] lời_nhận_xét=remark miệt_thị=disparaging của=of anh=you:anh>your .
      clauses: 2=O 3=main
      also: em công nhận là anh đã mệt, nhưng điều đó không bào chữa cho những lời nhận xét miệt thị của anh được.
    conceding-then-returning.5:
      say: X tất_nhiên=of-course@concede-return-with(tất_nhiên,nhưng) | S chúng_tôi=we | V [ đã=PAST ] có=have | O [ những=PLURAL ] e_ngại=qualm , | L2 nhưng=but | S2 sự_thật=fact | V2 [ vẫn=still>remain ] là=be | S3 kế_hoạch=plan | V3 [ đã=PAST ] thành_công=succeed .
      clauses: 2=main 3=C2
      also:
        - S X V O , L2 S2 V2 S3 V3
        - tất nhiên chúng tôi đã có những e ngại, nhưng sự thật là kế hoạch vẫn đã thành công.
        - chúng tôi tất nhiên đã có những e ngại, nhưng sự thật là kế hoạch vẫn đã thành công.
        - tất nhiên thì chúng tôi đã có những e ngại, nhưng sự thật vẫn là kế hoạch đã thành công.
        - tất nhiên chúng tôi đã có những e ngại, nhưng sự thật thì kế hoạch vẫn đã thành công.
        - tất nhiên chúng tôi đã e ngại, nhưng sự thật vẫn là kế hoạch đã thành công.
        - tất nhiên là chúng tôi đã có những e ngại, nhưng sự thật thì kế hoạch vẫn đã thành công.
      not: nhưng sự_thật vẫn là > thì sự_thật vẫn là @contrast-with(nhưng) / nhưng vẫn sự_thật là @word-before-word(sự_thật,vẫn) / sự_thật nhưng vẫn là @linker-between-clauses
    all-the-more.1:
      say: S thành_công=success của=of cô_ấy=she>her | C [ lại=EMPHASIS ] càng=all-the-more@all-the-more-with(càng) đáng_nể=remarkable [ hơn=more ] | L2 vì=because | S2 [ cô_ấy=she ] | V2 không=not có=have | O2 ai=anyone:ai>nobody | M2 [ để=so-that ] noi_theo=emulate .
      also: L2 S2 V2 O2 M2 , S C
      not: lại càng đáng_nể hơn > lại đáng_nể càng hơn @word-before-word(càng,đáng_nể) / lại càng rất đáng_nể hơn @word-not-needed(rất) / tất_cả hơn đáng_nể @all-the-more-with(càng)
    all-the-more.2:
      say: S sự_im_lặng=silence | C [ lại=EMPHASIS ] càng=all-the-more@all-the-more-with(càng) đáng_sợ=unnerving [ hơn=more ] | L2 vì=because | S2 [ ngôi=CLASSIFIER ] nhà=house | C2 đầy=full trẻ_con=child:trẻ_con .
      also: L2 S2 C2 , S C
      not: càng đáng_sợ hơn > đáng_sợ hơn càng @word-before-word(càng,đáng_sợ) / càng hơn đáng_sợ @word-before-word(đáng_sợ,hơn) / càng đáng_sợ nhất @word-for-this-sense(hơn,nhất)
    all-the-more.3:
      say: S ông=i:ông | X càng=all-the-more@all-the-more-with(càng) | V trân_trọng=value-verb | O chuyến_thăm=visit-noun của=of cháu=you:cháu>your | M [ hơn=more ] | L2 vì=because | S2 cháu=you:cháu | C2 bận=busy đến_thế=so-degree .
      also:
        - S X V M O L2 S2 C2
        - L2 S2 C2 , S X V (O M)
        - ông càng trân trọng chuyến thăm hơn vì cháu bận đến thế.
    all-the-more.4:
      say: S lỗi=mistake [ này=this ] | C [ lại=EMPHASIS ] càng=all-the-more@all-the-more-with(càng) trớ_trêu=ironic [ hơn=more ] | L2 vì=because | S2 [ nó=it ] | V2 xuất_hiện=appear | P2 trong=in [ một=one ] [ cuốn=CLASSIFIER ] sách=book về=about độ_chính_xác=accuracy .
      also:
        - L2 S2 V2 P2 , S C
        - L2 S V2 P2 , S2 C
    all-the-more.5:
      say: S chúng_ta=we:chúng_ta | X@adverb-before-verb [ lại=EMPHASIS ] càng=all-the-more@all-the-more-with(càng) | V cần=need | O thư_viện=library này=this | M [ hơn=more ] | L2 vì=because | P2 ở=at>in vùng_lân_cận=vicinity | V2 không=not>none có=exist | S2 thư_viện=library nào=any:nào khác=other .
      also:
        - L2 P2 V2 S2 , S X V O M
        - S X V O M L2 V2 S2 P2
        - L2 V2 S2 P2 , S X V O M
        - chúng ta lại càng cần thư viện này hơn vì vùng lân cận không có thư viện nào khác.
        - chúng ta lại càng cần thư viện này hơn vì ở vùng lân cận không có thư viện khác.
        - chúng ta lại càng cần thư viện này hơn vì không có thư viện khác ở vùng lân cận.
        - vì vùng lân cận không có thư viện nào khác, chúng ta lại càng cần thư viện này hơn.
        - vì ở vùng lân cận không có thư viện khác, chúng ta lại càng cần thư viện này hơn.
        - chúng ta lại càng cần thư viện này hơn vì vùng lân cận không có thư viện khác.
      not: càng cần > cần càng @word-before-word(càng,cần) / càng sự cần @word-not-needed(sự) / hơn cần @all-the-more-with(càng)
    story.1:
      say: T mười=ten năm=year | L2 sau_khi=after:sau_khi | V2 đến=arrive | P2 thị_trấn=town , | S Mia=mia | V mời=invite | O tất_cả=all bạn_bè=friend:bạn_bè | Vb ăn_tối=eat+dinner .
    story.2:
      say: X đành_rằng=admittedly | S tôi=i | T thường=often | V bắt=CAUSATIVE>wait | R mọi_người=everyone>you-plural | Vb đợi=wait , | L2 nhưng=but | T2 tối_nay=tonight | S2 tôi=i | V2 là=be | C2 người=person đến=arrive đầu_tiên=first .
      clauses: 2=main
    story.3:
      say: S tình_bạn=friendship của=of mọi_người=everyone>your | C lại=EMPHASIS càng=all-the-more quý_giá=precious | L2 vì=because | L3 khi=when-link | V3 đến=come | P3 đây=here:đây , | S2 tôi=i | X2 chỉ=only | V2 là=be>as | C2 một=one người_xa_lạ=stranger .
      clauses: 3=under-2
    story.4:
      say: M như=as đã=PAST ngầm=tacit thoả_thuận=agreement , | S không_ai=nobody | V nhắc_đến=mention | L2 chuyện=matter:chuyện>that-clause | S2 Leo=leo | V2 đã=PAST chỉnh=set-clock | O2 đồng_hồ=watch-noun:đồng_hồ của=of cô=she:cô>her | M2 nhanh=quickly>ahead một=one tiếng=hour:tiếng .
      clauses: 2=O
    story.5:
      say: X@address-first Mia=mia thân_mến=dear , | Xb có_thể=may | Xc@negation-first không_phải=not:không_phải | T lúc_nào=always:lúc_nào | S cháu=you:cháu | C cũng=also đúng_giờ=punctual , | L2 nhưng=but | S2 cháu=you:cháu | T2 luôn=always | C2 đáng=worth để=so-that chờ_đợi=wait-noun:chờ_đợi .
      clauses: 2=main
  questions:
    - Mia ăn mừng dịp gì? | Mười năm sống ở thị trấn. | Sinh nhật của cô. | Khai trương xưởng thiết kế mới.
    - Vì sao cô đến đầu tiên? | Vì Leo đã chỉnh giờ trên đồng hồ của cô. | Vì cô đi taxi. | Vì những người khác bị lạc đường.
