understatement:
  title: Ungkapan halus
  patterns:
    double-negative:
      name: Mengiyakan dengan menyangkal kebalikannya
      shape:
        - S bukannya tidak V
        - bukan tidak mungkin S V
      notes: double-negative word-before-word(bukan,tidak)
    dry-irony:
      name: Menyindir dengan nada datar
      shape:
        - S jelas bukan C
        - S jauh dari C
      notes: understatement-with(jelas_bukan) understatement-with(jauh_dari)
  sentences:
    double-negative.1:
      say: X bukan=not:bukan@double-negative | C hal=thing [ yang=RELATIVE ] tidak=not lazim=normally:lazim>unusual | L2 jika=if:jika | S2 harga=price | V2 naik_turun=fluctuate | T2 pada=at:pada bulan-bulan=month+PLURAL>time+year ini=this .
      clauses: 2=S
      also:
        - X C L2 (T2 S2) V2
        - (S2 (V2 T2) / T2 S2 V2) X C ~L2
        - T2 , X C L2 S2 V2
        - V2 S2 T2 X C ~L2
        - L2 (S2 V2 T2 / T2 S2 V2) , X C
        - X C S2 V2 T2 ~L2
      not: bukan hal > tidak hal @word-for-this-sense(bukan,tidak) / hal bukan @negation-before-denied / jangan hal @word-for-this-sense(bukan,jangan)
    double-negative.2:
      say: S usulan=proposal Anda=you:Anda+POLITE>your | X bukannya=not:bukannya@double-negative | C tanpa=without kelebihan=merit , | L2 tetapi=but | V2 membutuhkan=need:membutuhkan | O2 anggaran=budget [ yang=RELATIVE ] lebih=more realistis=realistic .
      clauses: 2=main
      not: bukannya tanpa > tanpa bukannya @word-before-word(bukannya,tanpa) / jangan tanpa @word-for-this-sense(bukannya,jangan) / bukannya adalah tanpa @word-not-needed(adalah)
      also: X S C , L2 V2 O2
    double-negative.3:
      say: T sekarang=now pun=even:pun , | S perdamaian=reconciliation [ antara=between ] kedua=both:kedua>two keluarga=family [ itu=that>DEFINITE ] | X bukan=not:bukan@double-negative | C tidak=not mungkin=possible>impossible .
      also:
        - S X C , T
        - S T X C
        - T , X C S
        - X C S T
      not: bukan tidak > tidak bukan @word-before-word(bukan,tidak) / tidak tidak @word-for-this-sense(bukan,tidak) / tanpa tidak @word-for-this-sense(bukan,tanpa)
    double-negative.4:
      say: S saya=i | V tidak=not bisa=can mengatakan=say:mengatakan | L2 [ bahwa=that-clause ] | S2 [ saya=i ] | V2 tidak=not@double-negative merindukan=nostalgia:rindu>feel+nostalgia | O2 masa=times-period>year kuliah=lecture>student [ saya=i>my ] .
      clauses: 2=O
    double-negative.5:
      say: S kami=we:kami+EXCLUSIVE | X bukannya=not:bukannya@double-negative | V tidak=not menyadari=realize>unaware | O risiko=risk perjalanan=journey [ yang=RELATIVE ] seberat=as:se-+arduous itu=that>such .
      also: X S V O
    dry-irony.1:
      say: V2 kehilangan=lose | O2 tiga=three payung=umbrella | T2 dalam=in:dalam seminggu=one+week | X jelas=clear>hardly-ironic bukan=not:bukan@understatement-with(jelas_bukan) | C bukti=proof ingatan=memory [ yang=RELATIVE ] sempurna=infallible .
      clauses: 2=S
      also:
        - jelas, kehilangan tiga payung dalam seminggu bukan bukti ingatan yang sempurna.
        - T2 V2 O2 X C
      not: bukan > tidak @word-for-this-sense(bukan,tidak) / jangan @word-for-this-sense(bukan,jangan) / bukan adalah @word-not-needed(adalah)
    dry-irony.2:
      say: S hotel=hotel kami=we:kami+EXCLUSIVE>our | P di_antara=among>between bandara=airport dan=and jalan_tol=highway [ itu=that>DEFINITE ] | C jauh=far>anything-but@understatement-with(jauh_dari) dari=from [ kata=word ] tenang=tranquil .
      also:
        - hotel kami di antara jalan tol dan bandara itu jauh dari kata tenang.
        - hotel kami itu di antara bandara dan jalan tol, jauh dari kata tenang.
      not: jauh dari > dari jauh / jauh kepada / sejauh dari @fixed-expression(jauh_dari)
    dry-irony.3:
      say: M dilihat_dari=judging-by pesanmu=message+your , | S keringkasan=brevity | X [ sepertinya=seem:sepertinya>exactly@understatement-with(sepertinya_bukan) ] | Xb bukan=not:bukan | C kelebihan=strong-point terbesarmu=great-degree+SUPERLATIVE+your .
      also:
        - M , X S Xb C
        - (S X) Xb C , M
        - S , M , X Xb C
        - M , C X Xb S
        - M , X C Xb S
    dry-irony.4:
      say: S dua=two wortel=carrot dan=and sebutir=one+CLASSIFIER kentang=potato dingin=cold | V sulit=difficult>hardly-ironic@understatement-with(sulit_disebut) disebut=call-name+PASSIVE>be | C makan_malam=dinner [ yang=RELATIVE ] mewah=opulent .
      also: sebutir kentang dingin dan dua wortel sulit disebut makan malam yang mewah.
      not: sulit disebut > sulit menyebut @form-needed(PASSIVE) / sulit adalah disebut @word-not-needed(adalah) / sulit sebutan @form-needed(PASSIVE)
    dry-irony.5:
      say: S penjelasannya=explanation+her , | S2 [ yang=RELATIVE ] | C2 penuh=full jargon=jargon teknis=technical , | C jauh=far>anything-but@understatement-with(jauh_dari) dari=from [ kata=word ] bermanfaat=helpful | R bagi=for:bagi pemula=beginner .
      clauses: 2=in-S
      also:
        - R , S , S2 C2 , C
        - S , S2 C2 , R C
    story.1:
      say: L2 setelah=after | T2 berjam-jam=hour+PLURAL | V2 bekerja=work>work-noun | M2 dengan=with>ADVERBIAL telaten=painstaking , | S Omar=omar | V menyajikan=serve | O kue=cake ulang_tahun=birthday yang=RELATIVE hitam_legam=black:hitam_legam | R kepada=to:kepada Sara=sara .
    story.2:
      say: S ini=this>it | X memang=admittedly>hardly-ironic bukan=not:bukan | C mahakarya=masterpiece , | L2 tapi=but:tapi | S2 bagian=part tengahnya=middle+its | X2 tidak=not sepenuhnya=entirely | C2 tanpa=without rasa=flavor .
      clauses: 2=main
    story.3:
      say: M dengan=with>ADVERBIAL gusar=indignant , | S Omar=omar | V mencoba=try | Vb memotong=cut | O seiris=one+slice , | L2 dan=and | S2 pisaunya=knife+DEFINITE | V2 patah=break-intransitive .
      clauses: 2=main
    story.4:
      say: L lalu=then | S Tom=tom | V tiba=arrive | M dengan=with kue=cake sempurna=impeccable | S2 yang=RELATIVE | V2 telah=PERFECT dipesan=order+PASSIVE | E2@doer-after-verb Sara=sara | T2 seminggu=one+week sebelumnya=beforehand .
      clauses: 2=in-M
    story.5:
      say: T setelah=after sepuluh=ten tahun=year pernikahan=marriage , | X@aside-after-phrase Sayang=dear , | S malapetaka=calamity ini=this | Xb tidak=not sepenuhnya=wholly | C di_luar_dugaan=unexpected:di_luar_dugaan .
  questions:
    - Apa yang terjadi ketika Omar mencoba memotong kue? | Pisaunya patah. | Piringnya jatuh. | Jarinya terluka.
    - Mengapa Tom membawa kue? | Sara telah memesannya. | Omar menelepon meminta bantuan. | Kue itu tersisa di restoran.

speeches:
  title: Pidato
  patterns:
    rhetorical-question:
      name: Mengajukan pertanyaan yang tak perlu dijawab
      shape:
        - siapakah yang tak pernah V ?
        - apalah gunanya S ?
        - mana mungkin S V ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Menyandingkan dua hal yang berlawanan
      shape:
        - S V T , tetapi V T
        - S V bukan untuk V , melainkan untuk V
      notes: parallel-halves fixed-pair(bukan,melainkan)
  sentences:
    rhetorical-question.1:
      say: C siapakah=who+QUESTION@rhetorical-question | M di_antara=among kita=we:kita+INCLUSIVE | S2 yang=RELATIVE | T2 tak=not:tak pernah=ever>never | V2 menyerah=succumb | M2 pada=to:pada godaan=temptation | L3 [ untuk=LINKER ] | V3 menunda=postpone | O3 tugas=task [ yang=RELATIVE ] sulit=difficult ?
      clauses: 2=S 3=in-M2
      also: M , C S2 T2 V2 M2 L3 V3 O3
      not: tak pernah > tak pernah adalah @word-not-needed(adalah) / bukan pernah @word-for-this-sense(tak,bukan) / jangan pernah @word-for-this-sense(tak,jangan)
    rhetorical-question.2:
      say: C apa=what@rhetorical-question | S pendapat=opinion>think anak_cucu=posterity | T [ kelak=later:kelak ] | M tentang=about kita=we:kita+INCLUSIVE | L2 jika=if:jika | S2 kita=we:kita+INCLUSIVE | V2 menghamburkan=squander | O2 semua=all>everything | S3 yang=RELATIVE | E3 kita=we:kita+INCLUSIVE | V3 warisi=inherit+OBJECT_VOICE ?
      clauses: 3=in-O2
      also:
        - (C S M T / (C T) S M) L2 S2 V2 O2 S3 E3 V3
        - L2 S2 V2 O2 S3 E3 V3 , (C S (T M) / (C T) S M)
        - apa pendapat anak cucu kita kelak jika kita menghamburkan semua yang kita warisi?
    rhetorical-question.3:
      say: C apalah=what+EMPHASIS@rhetorical-question gunanya=use-benefit+its | S bakat=talent besar=great-degree | M tanpa=without kegigihan=tenacity | L2 [ untuk=LINKER ] | V2 menyelesaikan=finish | O2 pekerjaan=work-noun ?
      clauses: 2=in-M
      also:
        - M L2 V2 O2 , C S
        - S M L2 V2 O2 , C
      not: apalah gunanya > siapalah gunanya / apalah menggunakan / apalah berguna @fixed-expression(apalah_gunanya)
    rhetorical-question.4:
      say: X mana=which>how@rhetorical-question mungkin=possible>can | S saya=i | V memaklumi=condone | O perilaku=behavior tak_berperasaan=callous seperti_itu=such | L2 dan=and | X2 tetap=nevertheless | V2 menyebut=call-name | O2 diri=self [ saya=i>my ] | C2 dokter=doctor ?
      clauses: 2=main
      also:
        - S X V O L2 X2 V2 O2 C2
        - X S X2 V2 O2 C2 L2 V O
      not: mana mungkin > mungkin mana / siapa mungkin / mana barangkali @fixed-expression(mana_mungkin)
    rhetorical-question.5:
      say: X [ apakah=QUESTION@rhetorical-question ] | S Anda=you-plural:Anda+POLITE [ sekalian=all:sekalian ] | Xb sungguh=really | V percaya=believe | L2 [ bahwa=that-clause ] | S2 air=water bersih=clean | V2 hanyalah=only+be | C2 komoditas=commodity seperti=like-similar yang=NOMINALIZER lain=other ?
      clauses: 2=O
      also:
        - X Xb S V L2 S2 V2 C2
        - apakah Anda sekalian sungguh percaya bahwa air bersih hanyalah seperti komoditas yang lain?
        - apakah Anda sekalian sungguh percaya bahwa air bersih hanyalah seperti komoditas lain?
        - apakah Anda sekalian sungguh percaya bahwa air yang bersih hanyalah seperti komoditas lain?
    balanced-opposites.1:
      say: S kepercayaan=trust-noun | V dibangun=build+PASSIVE | T [ selama=during ] bertahun-tahun=many+year , | L2 tetapi=but@parallel-halves | V2 hilang=lose:hilang | T2 dalam=in:dalam hitungan=calculation:hitungan detik=second-time .
      clauses: 2=main
      also: (S V T / (S T) V) , L2 (T2 V2)
      not: tetapi hilang > melainkan hilang @word-for-this-sense(tetapi,melainkan) / tetapi menghilangkan @transitive-pair(hilang,menghilangkan) / tetapi adalah hilang @word-not-needed(adalah)
    balanced-opposites.2:
      say: S ketenaran=fame [ itu=that>TOPIC ] | C riuh=loud:riuh dan=and fana=ephemeral , | L2 [ sedangkan=whereas@parallel-halves ] | S2 persahabatan=friendship sejati=genuine [ itu=that>TOPIC ] | C2 tenang=quiet dan=and abadi=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - ketenaran itu fana dan riuh, sedangkan persahabatan sejati itu abadi dan tenang.
        - ketenaran itu fana dan riuh, sedangkan persahabatan sejati itu tenang dan abadi.
        - ketenaran itu riuh dan fana, sedangkan persahabatan sejati itu abadi dan tenang.
    balanced-opposites.3:
      say: S kita=we:kita+INCLUSIVE | V datang=come | L2 bukan=not:bukan@fixed-pair(bukan,melainkan) untuk=so-that:untuk | V2 meratapi=lament | O2 masa_lalu=past-noun , | L3 melainkan=but-rather@parallel-halves [ untuk=so-that:untuk ] | V3 menyiapkan=prepare | O3 masa_depan=future .
      clauses: 3=beside-2
      also:
        - L2 V2 O2 S V , L3 V3 O3
        - kita bukan datang untuk meratapi masa lalu, melainkan untuk menyiapkan masa depan.
      not: melainkan > selain / maupun / sedangkan @fixed-pair(bukan,melainkan)
    balanced-opposites.4:
      say: M dalam=in:dalam kesendirian=solitude | S saya=i | V belajar=learn | Vb memahami=understand:memahami | O diri=self [ sendiri=own ] , | L2 [ dan=and@parallel-halves ] | M2 dalam=in:dalam kebersamaan=companionship | S2 [ saya=i ] | V2 belajar=learn | V2b memahami=understand:memahami | O2 orang=people lain=other .
      clauses: 2=main
      also:
        - (M S-V-Vb-O) , L2 (M2 S2-V2-V2b-O2)
        - saya belajar memahami diri saya sendiri dalam kesendirian, dan belajar memahami orang lain dalam kebersamaan.
        - dalam kesendirian saya belajar memahami diri saya sendiri, dan dalam kebersamaan belajar memahami orang lain.
        - S V Vb O M , L2 V2b O2 M2 ~V2
    balanced-opposites.5:
      say: M dengan=with setiap=every teman=friend baru=new , | S kesedihan=sorrow kita=we:kita+INCLUSIVE>our | V berkurang=diminish | L2 dan=and@parallel-halves | S2 kegembiraan=joy [ kita=we:kita+INCLUSIVE>our ] | V2 berlipat_ganda=multiply .
      clauses: 2=main
      also:
        - S V L2 S2 V2 M
        - M , S2 V2 L2 S V
        - S2 V2 L2 S V M
      not: berkurang > mengurangi @transitive-pair(berkurang,mengurangi) / pengurangan @parallel-halves / adalah berkurang @word-not-needed(adalah)
    story.1:
      say: S pemerintah_kota=town:pemerintah_kota | V berencana=plan-verb | Vb membongkar=demolish | O jembatan=bridge tua=old yang=RELATIVE terbengkalai=derelict , | L2 maka=so:maka | S2 Pak_Silva=mr-silva | V2 berdiri=stand-up | L3 untuk=so-that:untuk | V3 berbicara=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: C siapa=who>which di_antara=among Anda=you-plural:Anda+POLITE | S2 yang=RELATIVE | T2 semasa=during:semasa kecil=small>child | V2 tidak=not belajar=learn | V2b memancing=fish-verb | P2 dari=from jembatan=bridge itu=that ?
      clauses: 2=S
    story.3:
      say: S jembatan=bridge>it itu=that>DEFINITE | V menopang=support:menopang | O kita=we:kita+INCLUSIVE | T pada=in:pada masa_muda=youth kita=we:kita+INCLUSIVE>our , | L2 dan=and | S2 kita=we:kita+INCLUSIVE | V2 harus=must menopangnya=support:menopang+it | T2 pada=in:pada masa_tuanya=old-age+its .
      clauses: 2=main
    story.4:
      say: T setelah=after tepuk_tangan=applause meriah=resounding , | S seseorang=someone | V bertanya=ask | T2 berapa_lama=how-long | S2 perencanaan=plan-verb:merencanakan+VERBAL_NOUN perbaikannya=repair-noun+DEFINITE | V2 akan=FUTURE berlangsung=last-verb>take-time .
      clauses: 2=O
    story.5:
      say: P dari=from tasnya=bag+his , | S Pak_Silva=mr-silva | V mengeluarkan=take-out>take | O gambar_teknik=technical-drawing terperinci=detailed>meticulous | S2 yang=RELATIVE | V2 telah=PERFECT diselesaikannya=finish+PASSIVE+he | T2 dua_puluh=twenty tahun=year sebelumnya=earlier .
      clauses: 2=in-O
  questions:
    - Pak Silva mengingatkan para pendengarnya akan apa? | Masa belajar memancing. | Masa berjalan kaki ke sekolah. | Sebuah banjir besar.
    - Apa isi tasnya? | Gambar rencana perbaikan. | Foto-foto istrinya. | Batu dari jembatan itu.

contracts:
  title: Kontrak
  patterns:
    rights-and-duties:
      name: Menyatakan hak dan kewajiban
      shape:
        - S berhak V O
        - S berhak atas O
        - S wajib V O
      notes: formal-right-with(berhak) formal-duty-with(wajib) verb-takes-preposition(berhak,atas)
    remote-condition:
      name: Mengantisipasi kemungkinan yang kecil
      shape:
        - apabila S V , S akan V
        - dalam hal V S , S akan V
      notes: remote-condition-with(apabila) remote-condition-with(dalam_hal) remote-condition-with(sekiranya)
  sentences:
    rights-and-duties.1:
      say: S penyewa=tenant | V berhak=entitled@formal-right-with(berhak) | Vb menggunakan=use:menggunakan | O kebun=garden | L2 dan=and | V2 wajib=obliged@formal-duty-with(wajib) | V2b merawatnya=maintain+it .
      clauses: 2=main
      not: berhak > hak @formal-right-with(berhak) / berhak ke @word-not-needed(ke) / berhak bahwa @word-not-needed(bahwa)
    rights-and-duties.2:
      say: S semua=all karyawan=employee | V diwajibkan=require+PASSIVE@formal-duty-with(diwajibkan) | Vb [ untuk=LINKER ] menaati=adhere | O peraturan=rule keselamatan=safety laboratorium=laboratory yang=RELATIVE ketat=stringent .
      not: diwajibkan > kewajiban @form-needed(PASSIVE) / diwajibkan bahwa @word-not-needed(bahwa) / diwajibkan ke @word-not-needed(ke)
      also: semua karyawan laboratorium diwajibkan untuk menaati peraturan keselamatan yang ketat.
    rights-and-duties.3:
      say: S kontrak=contract [ tersebut=that:tersebut ] | V menetapkan=stipulate | L2 [ bahwa=that-clause ] | S2 kami=we:kami+EXCLUSIVE | V2 wajib=obliged>must@formal-duty-with(wajib) membayar=pay | O2 setiap=every faktur=invoice | T2 dalam_waktu=within tiga_puluh=thirty hari=day .
      clauses: 2=O
      also: S V L2 (T2 S2) V2 O2
    rights-and-duties.4:
      say: M selaku=as:selaku ahli_waris=beneficiary tunggal=sole:tunggal , | S Anda=you:Anda+POLITE | V berhak=entitled>have+right-entitlement@formal-right-with(berhak) | Vb menerima=accept atau=or menolak=refuse | O warisan=inheritance [ tersebut=that:tersebut ] .
      also:
        - S , M , V Vb O
        - S V Vb O M
        - selaku ahli waris tunggal, Anda berhak menolak atau menerima warisan tersebut.
        - Anda, selaku ahli waris tunggal, berhak menolak atau menerima warisan tersebut.
    rights-and-duties.5:
      say: S setiap=every peserta=participant | V berhak=entitled>have+right-entitlement@formal-right-with(berhak) | O atas=over:atas>to@verb-takes-preposition(berhak,atas) anonimitas=anonymity , | S2 yang=RELATIVE | V2 wajib=obliged>duty dilindungi=protect+PASSIVE | E2 [ oleh=by ] [ para=PLURAL ] peneliti=researcher .
      clauses: 2=in-O
      not: berhak atas > berhak ke / berhak di / berhak @verb-takes-preposition(berhak,atas)
    remote-condition.1:
      say: L2 apabila=if:apabila@remote-condition-with(apabila) | S2 salah_satu=any:salah_satu pihak=party-contract | V2 lalai=fail-to | V2b memenuhi=fulfill | O2 kewajiban=obligation kontraktualnya=contractual+its , | S perjanjian=agreement [ ini=this ] | V [ akan=FUTURE ] berakhir=end-verb | T seketika=immediately:seketika .
      also:
        - L2 S2 V2 V2b O2 , (S T) V
        - S (V T) L2 S2 V2 V2b O2
        - apabila salah satu pihak lalai memenuhi kewajiban kontraktualnya, perjanjian ini akan seketika berakhir.
        - perjanjian ini akan seketika berakhir apabila salah satu pihak lalai memenuhi kewajiban kontraktualnya.
      not: apabila > sebaiknya @remote-condition-with(apabila) / apalagi @word-for-this-sense(apabila,apalagi) / apabila bahwa @word-not-needed(bahwa)
    remote-condition.2:
      say: L2 apabila=if:apabila@remote-condition-with(apabila) | S2 [ Anda=you:Anda+POLITE ] | V2 tidak=not>fail-to melunasi=repay | O2 pinjaman=loan | T2 tepat_waktu=on-time , | S Anda=you:Anda+POLITE | V [ akan=FUTURE ] dikenai=accrue:dikenai | O bunga=interest-money tambahan=additional .
      also:
        - S V O L2 S2 V2 O2 T2
        - apabila Anda tidak tepat waktu melunasi pinjaman, Anda akan dikenai bunga tambahan.
        - apabila tidak melunasi pinjaman Anda tepat waktu, Anda akan dikenai bunga tambahan.
        - apabila Anda tidak melunasi pinjaman tepat waktu, Anda akan dikenai tambahan bunga.
        - Anda akan dikenai tambahan bunga apabila Anda tidak melunasi pinjaman tepat waktu.
    remote-condition.3:
      say: L2 dalam=in:dalam hal=thing>case@remote-condition-with(dalam_hal) | V2@verb-before-new-subject terjadi=happen | S2 sengketa=dispute , | S [ seorang=INDEFINITE ] pakar=expert independen=independent | V [ akan=FUTURE ] menengahi=mediate .
      also:
        - L2 S2 V2 , S V
        - S V L2 (V2 S2)
      not: dalam hal > hal dalam / ke hal / dalam benda @fixed-expression(dalam_hal)
    remote-condition.4:
      say: L2 sekiranya=if:sekiranya@remote-condition-with(sekiranya) | V2@verb-before-new-subject timbul=arise | S2 keraguan=doubt-noun | M2 mengenai=about:mengenai keaslian=authenticity lukisan=painting [ tersebut=that:tersebut ] , | S kami=we:kami+EXCLUSIVE | V [ akan=FUTURE ] mengembalikan=refund-verb | O seluruh=whole pembayarannya=payment+DEFINITE>price .
      also:
        - L2 S2 (M2 V2) , S V O
        - S V O L2 (V2 S2 M2 / S2 (M2 V2))
        - kami akan mengembalikan seluruh pembayarannya sekiranya timbul keraguan mengenai keaslian lukisan tersebut.
      not: sekiranya > perkiraan / mengira @remote-condition-with(sekiranya) / sekiranya untuk @word-not-needed(untuk)
    remote-condition.5:
      say: L2 sekiranya=if:sekiranya@remote-condition-with(sekiranya) | S2 [ para=PLURAL ] pembeli=buyer | V2 mundur=withdraw | M2 dari=from jual_beli=sale [ ini=this ] , | S mereka=they | V [ akan=FUTURE ] kehilangan=forfeit | O uang_muka=deposit | M secara_permanen=irrevocably .
      also:
        - L2 S2 V2 M2 , (S M) V O
        - S (V-O M) L2 S2 V2 M2
        - para pembeli akan kehilangan uang muka secara permanen sekiranya mereka mundur dari jual beli ini.
        - sekiranya para pembeli mundur dari jual beli ini, mereka akan secara permanen kehilangan uang muka.
        - sekiranya mundur dari jual beli ini, para pembeli akan kehilangan uang muka mereka secara permanen.
        - sekiranya mundur dari jual beli ini, para pembeli akan kehilangan uang muka secara permanen.
        - para pembeli akan kehilangan uang muka mereka secara permanen sekiranya mundur dari jual beli ini.
        - para pembeli akan kehilangan uang muka secara permanen sekiranya mundur dari jual beli ini.
    story.1:
      say: L2 sebelum=before | V2 menitipkan=leave-behind:menitipkan | O2 kucingnya=cat+his , | S Pak_Silva=mr-silva | V menyerahkan=hand-verb | O kontrak=contract terperinci=detailed | R kepada=to:kepada Mia=mia .
    story.2:
      say: S kucing=cat ini=this | V berhak=entitled | O atas=over:atas>to sofa=sofa , | L2 dan=and | S2 Anda=you:Anda+POLITE | V2 wajib=obliged | V2b menyajikan=serve | O2 sarapan=breakfast | T2 pada=at:pada pukul=oclock lima=five .
      clauses: 2=main
    story.3:
      say: L2 apabila=if:apabila | S2 Anda=you:Anda+POLITE | V2 tidak=not>fail-to bangun=wake-up , | S kucing=cat ini=this | V akan=FUTURE menyampaikan=express | O keluhannya=grievance+its | M tanpa=without penundaan=delay:penundaan .
    story.4:
      say: S Mia=mia | V mematuhinya=obey+it | M dengan_tekun=diligently , | L2 dan=and | T2 selama=for-duration seminggu=one+week penuh=full>whole | S2 dia=she | T2b tidak_pernah=never | C2 terlambat=late .
      clauses: 2=main
    story.5:
      say: L2 ketika=when-link | S2 Pak_Silva=mr-silva | V2 kembali=return , | S para=PLURAL klien=client Mia=mia>her yang=RELATIVE tercengang=astonished | V memohon=beg | R kepadanya=to:kepada+he | L3 agar=so-that:agar>that-clause | V3 memperpanjang=prolong | O3 kontrak=contract itu=that>DEFINITE .
      clauses: 3=O
  questions:
    - Menurut kontrak itu, Mia wajib melakukan apa? | Menyajikan sarapan pukul lima. | Menyiram kebun. | Menelepon setiap malam.
    - Mengapa para klien ingin kontrak itu berlanjut? | Mia akhirnya tepat waktu. | Mia menurunkan tarifnya. | Mereka suka bermain dengan kucing itu.

research:
  title: Penelitian
  patterns:
    to-what-extent:
      name: Menyatakan sejauh mana sesuatu berlaku
      shape:
        - S V sejauh mana S V O
        - S C sejauh V
      notes: extent-with(sejauh_mana) extent-with(sejauh)
    denying-an-inference:
      name: Menolak kesimpulan yang tergesa-gesa
      shape:
        - S tidak berarti bahwa S V
        - hanya karena S V , bukan berarti S C
        - S tidak serta-merta V
      notes: deny-inference-with(bukan_berarti) deny-inference-with(tidak_serta-merta)
  sentences:
    to-what-extent.1:
      say: S penelitian=study-noun [ ini=this ] | V mengkaji=examine | M2 sejauh=as:se-+far>extent@extent-with(sejauh_mana) mana=which | S2 kurang=less:kurang>lack-noun tidur=sleep-noun | V2 memengaruhi=affect | O2 kemampuan=ability kognitif=cognitive .
      clauses: 2=O
      not: sejauh mana > mana sejauh / jauh mana / terjauh mana @fixed-expression(sejauh_mana)
    to-what-extent.2:
      say: S kami=we:kami+EXCLUSIVE | T belum=not:belum+yet:belum | V tahu=know | M2 sejauh=as:se-+far>extent@extent-with(sejauh_mana) mana=which | S2 kebisingan=noise:kebisingan | V2 menghambat=hinder | O2 komunikasi=communication antarpaus=between+whale .
      clauses: 2=O
      also: M2 S2 V2 O2 , S T V
    to-what-extent.3:
      say: S [ sebuah=INDEFINITE ] hipotesis=hypothesis | X hanya=only | C berguna=useful | L2 sejauh=as:se-+far>extent@extent-with(sejauh) | V2 dapat=can:dapat diuji=test-verb+PASSIVE .
      also:
        - S C X L2 V2
        - X L2 V2 , S C
      not: sejauh > menjauh / kejauhan @extent-with(sejauh) / sejauh bahwa @word-not-needed(bahwa)
    to-what-extent.4:
      say: S saya=i | V [ telah=PERFECT ] meremehkan=underestimate | M2 seberapa=how-much:seberapa@extent-with(seberapa_jauh) jauh=far>degree | S2 prasangka=preconception saya=i>my [ sendiri=own ] | V2 dapat=can:dapat mendistorsi=skew | O2 hasilnya=result+DEFINITE .
      clauses: 2=O
      also:
        - saya sendiri telah meremehkan seberapa jauh prasangka saya dapat mendistorsi hasilnya.
        - saya telah meremehkan seberapa jauh prasangka sendiri dapat mendistorsi hasilnya.
    to-what-extent.5:
      say: M sejauh=as:se-+far>extent@extent-with(sejauh_mana) mana=which | S ketepatan=accuracy prakiraan=forecast:prakiraan Anda=you:Anda+POLITE>your | V bergantung=depend | O pada=on:pada@verb-takes-preposition(bergantung,pada) data=data meteorologi=meteorological setempat=local ?
      also:
        - S M V O
        - S V M O
        - S V O M
      not: sejauh mana > mana sejauh / sejauh siapa / menjauh mana @fixed-expression(sejauh_mana)
    denying-an-inference.1:
      say: S korelasi=correlation [ antara=between ] dua=two hal=thing | V tidak=not berarti=mean@deny-inference-with(tidak_berarti) | L2 [ bahwa=that-clause ] | S2 yang=NOMINALIZER satu=one | V2 menyebabkan=cause | O2 yang=NOMINALIZER lain=other .
      clauses: 2=C
      not: tidak berarti > tidak arti / tanpa berarti / jangan berarti @deny-inference-with(tidak_berarti)
    denying-an-inference.2:
      say: L2 hanya=only karena=because | S2 [ seorang=INDEFINITE ] profesor=professor terkemuka=eminent | V2 mendukung=support | O2 suatu=INDEFINITE teori=theory , | V bukan=not:bukan berarti=mean@deny-inference-with(bukan_berarti) | S3 teori=theory>it itu=that>DEFINITE | C3 benar=correct .
      clauses: 3=C
      also:
        - bukan berarti suatu teori benar hanya karena seorang profesor terkemuka mendukung teori itu.
        - seorang profesor terkemuka mendukung suatu teori bukan berarti teori itu benar.
      not: bukan berarti > bukan arti / jangan berarti / tanpa berarti @fixed-expression(bukan_berarti)
    denying-an-inference.3:
      say: S perubahannya=change-noun+DEFINITE | C hampir=almost tak_kentara=imperceptible , | L2 tetapi=but | S2 [ itu=that ] | V2 bukan=not:bukan berarti=follow-logically@deny-inference-with(bukan_berarti) | S3 kita=we:kita+INCLUSIVE | V3 boleh=may-allowed>can mengabaikannya=ignore+it .
      clauses: 2=main 3=C2
      also: perubahannya itu hampir tak kentara, tetapi bukan berarti kita boleh mengabaikannya.
    denying-an-inference.4:
      say: S ditemukannya=find+PASSIVE+NOMINALIZER artefak=artifact ini=this di_sini=here | X tidak=not [ serta-merta=necessarily:serta-merta@deny-inference-with(tidak_serta-merta) ] | V membuktikan=prove | L2 [ bahwa=that-clause ] | S2 benda=object>they itu=that>DEFINITE | V2 dibuat=make+PASSIVE | P2 di_sini=here .
      clauses: 2=O
      not: membuktikan bahwa > membuktikan yang @word-for-this-sense(bahwa,yang) / bukti bahwa @form-needed(ACTOR_VOICE) / membuktikan untuk @that-clause-with(bahwa)
      also: ditemukannya benda ini di sini tidak serta-merta membuktikan bahwa artefak itu dibuat di sini.
    denying-an-inference.5:
      say: M dari=from bukti=evidence seminim=as:se-+meager itu=that>such , | S kita=we:kita+INCLUSIVE>one-general | V tidak=not dapat=can:dapat menyimpulkan=conclude@deny-inference-with(tidak_dapat_menyimpulkan) | L2 [ bahwa=that-clause ] | S2 bahan_tambahan_pangan=food-additive ini=this | C2 tidak_berbahaya=harmless .
      clauses: 2=O
      also:
        - S V (M L2-S2-C2)
        - S , M , V L2 S2 C2
    story.1:
      say: S Nina=nina | V sedang=PROGRESSIVE mengukur=measure | M2 sejauh=as:se-+far>extent mana=which | S2 warna=color | V2 memengaruhi=influence-verb | O2 perilaku=behavior lebah=bee .
      clauses: 2=O
    story.2:
      say: S hasilnya=result+her | V tampak=seem:tampak | C gamblang=unequivocal | L2 sebab=because:sebab | S2 hampir=almost setiap=every lebah=bee | V2 terbang=fly | P2 ke=to bunga=flower biru=blue di_samping=next-to pagar=fence Sara=sara .
    story.3:
      say: S kenyataan=fact | L2 bahwa=that-clause | S2 mereka=they | V2 berkumpul=gather | P2 di_sana=there | V tidak=not membuktikan=prove | L3 bahwa=that-clause | S3 mereka=they | V3 lebih_suka=prefer | O3 warna=color biru=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: X ternyata=turn-out | S putri=daughter kecil=small Sara=sara | M diam-diam=surreptitiously | V menyuguhi=serve:menyuguhi | R lebah-lebah=bee+PLURAL itu=that>DEFINITE | O air=water gula=sugar .
    story.5:
      say: S Nina=nina | V merevisi=revise | O metodologinya=methodology+her | L2 dan=and | V2 berterima_kasih=thank | R2 kepada=to:kepada rekan_kerja=colleague termudanya=young+SUPERLATIVE+her | P2 dalam=in:dalam artikel=article yang=RELATIVE diterbitkan=publish+PASSIVE .
      clauses: 2=main
  questions:
    - Mengapa lebah berkumpul di dekat pagar? | Seorang anak memberi mereka air gula. | Mereka lebih suka bunga biru. | Di sana tidak ada angin.
    - Kepada siapa Nina berterima kasih dalam artikelnya? | Putri Sara. | Profesornya. | Pak Silva.

diplomacy:
  title: Diplomasi
  patterns:
    softened-disagreement:
      name: Menyanggah dengan halus
      shape:
        - dengan segala hormat , S V apakah S C
        - barangkali saya keliru , tetapi S V
        - bukankah S V ?
      notes: soften-with(barangkali) soften-with(bukankah) soften-with(kurang)
      forms: tidak yakin → kurang yakin
    tactful-refusal:
      name: Menolak dengan santun
      shape:
        - dengan berat hati S harus V
        - S V , tetapi sayangnya S belum dapat V
      notes: tactful-refusal-with(dengan_berat_hati) tactful-refusal-with(sayangnya) tactful-refusal-with(belum_dapat)
      forms: tidak dapat → belum dapat
  sentences:
    softened-disagreement.1:
      say: X dengan=with segala=all:segala hormat=with-all-due-respect@soften-with(dengan_segala_hormat) , | S saya=i | V bertanya-tanya=wonder | L2 apakah=whether | S2 taktik=tactic ini=this | X2 [ mungkin=may ] | C2 agak=somewhat kontraproduktif=counterproductive .
      clauses: 2=O
      also:
        - X , S V L2 X2 S2 C2
        - S , X , V L2 (S2 X2) C2
        - S V L2 (S2 X2) C2 , X
      not: dengan segala hormat > dengan hormat segala / dengan semua hormat / bersama segala hormat @fixed-expression(dengan_segala_hormat)
    softened-disagreement.2:
      say: S aku=i:aku+FAMILIAR | V mengerti=understand | O kekesalanmu=frustration+your , | L2 tapi=but:tapi | S2 [ aku=i:aku+FAMILIAR ] | C2 kurang=less:kurang>not@soften-with(kurang) yakin=certain | S3 dia=he | V3 bertindak=act | M3 karena=because-of niat_jahat=malice .
      clauses: 2=main 3=O2
      not: kurang yakin > yakin kurang @word-before-word(kurang,yakin) / kekurangan yakin / mengurangi yakin @soften-with(kurang)
    softened-disagreement.3:
      say: X@comment-first bisa_jadi=quite-possibly | S kamu=you | C benar=right-person , | L2 tapi=but:tapi | X2 bukankah=not:bukan+QUESTION@soften-with(bukankah) | S2 nada=tone [ yang=RELATIVE ] lebih=more bersahabat=conciliatory | V2 [ akan=FUTURE>CONDITIONAL ] lebih=more membantu=help | O2 [ kita=we:kita+INCLUSIVE ] ?
      clauses: 2=main
      also: (X S) C , L2 (X2 S2) V2 O2
    softened-disagreement.4:
      say: S kami=we:kami+EXCLUSIVE | V melihat=see | O persoalan=matter ini=this | M [ secara=ADVERBIAL ] sedikit=slightly@soften-with(sedikit) berbeda=different>differently | L2 sebab=because:sebab | S2 keuntungan=profitability | X2 bukan=not:bukan | C2 satu-satunya=sole pertimbangan=concern kami=we:kami+EXCLUSIVE>our .
      also:
        - L2 S2 X2 C2 , S V O M
        - kami melihat persoalan ini secara sedikit berbeda sebab keuntungan bukan pertimbangan kami satu-satunya.
        - S M V O L2 S2 X2 C2
        - sebab keuntungan bukan pertimbangan kami satu-satunya, kami melihat persoalan ini secara sedikit berbeda.
    softened-disagreement.5:
      say: X barangkali=perhaps@soften-with(barangkali) | S saya=i | C keliru=mistaken , | L2 tetapi=but | S2 angka-angka=figure-number+PLURAL ini=this | X2 tampaknya=seem | V2 kurang=less:kurang>not@soften-with(kurang) mendukung=substantiate | O2 pernyataan=claim-noun Anda=you:Anda+POLITE>your .
      clauses: 2=main
      also: (X S) C , L2 (X2 S2) V2 O2
      not: kurang mendukung > mendukung kurang @word-before-word(kurang,mendukung) / kekurangan mendukung @soften-with(kurang) / kurang ke mendukung @word-not-needed(ke)
    tactful-refusal.1:
      say: L2 meskipun=although | S2 [ saya=i ] | V2 [ sangat=very ] menghargai=appreciate | O2 penawaran=proposition baik=good:baik>generous Bapak=father:bapak>your , | M dengan=with berat=heavy>regret hati=heart:hati>regret@tactful-refusal-with(dengan_berat_hati) | S saya=i | V harus=must menolaknya=decline+it .
      also:
        - L2 S2 V2 O2 , S (M V)
        - (M S V / S (M V)) L2 S2 V2 O2
        - meskipun saya sangat menghargai penawaran baik Bapak, saya harus dengan berat hati menolaknya.
        - meskipun saya menghargai penawaran baik Bapak, dengan sangat berat hati saya harus menolaknya.
      not: berat hati > berat jantung / berat kepala / keberatan hati @fixed-expression(dengan_berat_hati)
    tactful-refusal.2:
      say: S kami=we:kami+EXCLUSIVE | V menyesal=regret | L2 [ karena=because>that-clause ] | V2 belum=not:belum+yet:belum@tactful-refusal-with(belum_dapat) dapat=can:dapat>able | V2b menyubsidi=subsidize | O2 festival=festival Anda=you:Anda+POLITE>your | T2 tahun=year ini=this .
      also:
        - S V L2 T2 V2 V2b O2
        - T2 , S V L2 V2 V2b O2
      not: belum dapat > sebelum dapat @word-for-this-sense(belum,sebelum) / dapat belum @word-before-word(belum,dapat) / belum mendapat @word-for-this-sense(dapat,mendapat)
    tactful-refusal.3:
      say: S aku=i:aku+FAMILIAR | C terharu=touched | M atas=for:atas>by kepercayaan=trust-noun kalian=you-plural>your , | L2 tapi=but:tapi | X2@comment-first [ rasanya=seem:rasanya ] lebih=more baik=good:baik>prefer@soften-with(lebih_baik) | S2 aku=i:aku+FAMILIAR | V2 tidak=not menjadi=become>act | C2 perantara=intermediary .
      clauses: 2=main
      also:
        - S C M , L2 S2 X2 V2 C2
        - aku terharu atas kepercayaan kalian, tapi rasanya aku lebih baik tidak menjadi perantara.
        - S C M , L2 X2 V2 C2 ~S2
    tactful-refusal.4:
      say: X@comment-first [ sebenarnya=really:sebenarnya ] | S saya=i | M dengan_senang_hati=gladly | V mau=want>CONDITIONAL menyunting=edit | O antologi=anthology [ itu=that>DEFINITE ] , | L2 [ tetapi=but ] | X2 sayangnya=unfortunately@tactful-refusal-with(sayangnya) | S2 jadwal=schedule saya=i>my | C2 penuh=full .
      clauses: 2=main
      also:
        - ((X S) (M V-O) / X M S V O) , L2 (X2 S2) C2
        - sebenarnya saya mau dengan senang hati menyunting antologi itu, tetapi sayangnya jadwal saya penuh.
        - saya sebenarnya mau dengan senang hati menyunting antologi itu, tetapi sayangnya jadwal saya penuh.
      not: sayangnya > tersayang / kesayangan / menyayangi @tactful-refusal-with(sayangnya)
    tactful-refusal.5:
      say: L2 meskipun=although | S2 [ kami=we:kami+EXCLUSIVE ] | C2 tidak=not keberatan=averse | M2 dengan=with kerja_sama=collaboration di=in masa=times-period mendatang=future-adj , | X sayangnya=unfortunately@tactful-refusal-with(sayangnya) | S kami=we:kami+EXCLUSIVE | V tidak=not dapat=can:dapat menerima=accept | O persyaratan=terms ini=this .
      also:
        - L2 S2 C2 M2 , S X V O
        - (S X) V O L2 S2 C2 M2
        - X , L2 S2 C2 M2 , S V O
    story.1:
      say: S Omar=omar , | S2 yang=RELATIVE | V2 menganggap=consider-regard | O2 dirinya=self+his | C2 maestro=virtuoso gitar=guitar , | V menawarkan=offer diri=self | Vb untuk=LINKER bermain=play-music | P di=in restoran=restaurant Tom=tom | T setiap=every malam=evening .
      clauses: 2=in-S
    story.2:
      say: L2 meskipun=although | V2 sangat=very menghargai=value-verb | O2 tawaranmu=offer-noun+your , | S aku=i:aku+FAMILIAR | V tidak=not sampai_hati=can:sampai_hati merampas=deprive | O kebersamaanmu=companionship+your | M dengan=with keluarga=family .
    story.3:
      say: S kamu=you | C pengertian=thoughtful sekali=very:sekali , | L2 tapi=but:tapi | X2 barangkali=perhaps | S2 kamu=you | M2 sedikit=slightly | V2 melebih-lebihkan=exaggerate>overestimate | O2 pengorbanan=sacrifice kami=we:kami+EXCLUSIVE>our .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T akhirnya=finally | V mengaku=confess | L2 bahwa=that-clause | S2 lagu-lagu=song+PLURAL sendu=melancholy Omar=omar | T2 pernah=ever>once | V2 membuat=make>CAUSATIVE | O2 dua=two pelanggan=customer | V2b menangis=cry .
      clauses: 2=O
    story.5:
      say: T kini=now:kini | S Omar=omar | X hanya=only | V bermain=play-music | Tb pada=at:pada jam_tutup=closing-time , | L2 dan=and | S2 para=PLURAL tamu=guest | V2 bubar=disperse | T2 dalam=in:dalam>within hitungan=calculation:hitungan menit=minute .
      clauses: 2=main
  questions:
    - Mengapa Tom mula-mula menolak? | Lagu Omar pernah membuat pelanggan menangis. | Omar meminta bayaran terlalu tinggi. | Restorannya terlalu kecil.
    - Kapan Omar bermain sekarang? | Pada jam tutup. | Saat makan siang. | Hanya pada acara ulang tahun.

literature:
  title: Sastra
  patterns:
    setting-a-scene:
      name: Melukiskan suasana
      shape:
        - di P V+lah S
        - di P S V , sementara di P S V
      notes: place-first verb-before-new-subject literary-form(nan)
      forms: berdiri → berdirilah
    foreshadowing:
      name: Mengisyaratkan apa yang kelak terjadi
      shape:
        - S tak menyangka bahwa S kelak akan V
        - kelak S akan V
      notes: foreshadow-with(kelak) future-with(akan)
  sentences:
    setting-a-scene.1:
      say: S danau=lake | V berkilauan=shimmer | P di_bawah=under>in sinar_bulan=moonlight , | L2 [ dan=and ] | S2 lonceng=bell | P2 di=at kejauhan=distant+NOMINALIZER | V2 bergema=echo-verb@time-from-context | P2b [ di=at ] sepanjang=along>through lembah=valley .
      clauses: 2=main
      also:
        - (S V P / (P S) V) , L2 (S2 P2) V2 P2b
        - (S V P / (P S) V) , L2 S2 V2 P2 P2b
        - (S V P / (P S) V) , L2 P2 V2 S2 P2b
    setting-a-scene.2:
      say: P di=at ujung=end kebun_buah=orchard | V@verb-before-new-subject berdirilah=stand+EMPHASIS@literary-form(berdirilah) | S [ sebuah=INDEFINITE ] rumah=house bersahaja=austere dengan=with tangga=staircase kayu=wooden [ yang=RELATIVE ] reyot=rickety .
      also:
        - V (S P)
        - di ujung kebun buah berdirilah sebuah rumah yang bersahaja dengan tangga kayu reyot.
      not: berdirilah sebuah > dirikanlah sebuah @word-for-this-sense(berdirilah,dirikanlah) / mendirikan sebuah @transitive-pair(berdiri,mendirikan) / berdirilah seekor @classifier-for-noun(sebuah,rumah)
    setting-a-scene.3:
      say: P di_luar=outside-adv | S angin_kencang=gale | V bertiup=blow , | L2 sementara=while:sementara@whereas-with(sementara) | P2 di_dalam=inside-adv | S2 [ para=PLURAL ] musafir=traveler | V2 berkerumun=huddle | P2b di=at sekeliling=around lilin=candle yang=RELATIVE berkedip-kedip=flicker .
      clauses: 2=main
      also:
        - (P (S V) / S (V P)) , L2 (P2 S2) V2 P2b
        - L2 (P S V / S (V P)) , (P2 S2) V2 P2b
        - (P S V / S (V P)) , L2 S2 V2 P2 P2b
        - (P (S V) / S (V P)) , L2 P2 V2 S2 P2b
      not: sementara > sambil @word-for-this-sense(sementara,sambil) / melainkan @word-for-this-sense(sementara,melainkan) / sementara bahwa @word-not-needed(bahwa)
    setting-a-scene.4:
      say: P tinggi=high di_atas=over kota=town yang=RELATIVE terlelap=sleep:terlelap , | S [ seekor=INDEFINITE ] burung_hantu=owl | V bertengger=perch | M sendirian=solitary | Pb di=on:di balkon=balcony besi=iron nan=RELATIVE@literary-form(nan) berukir=ornate .
      also:
        - P , (S M V / V S M) Pb
        - S (V M) Pb , P
        - P , Pb , S (V M)
        - tinggi di atas kota nan terlelap, seekor burung hantu bertengger sendirian di balkon besi yang berukir.
        - tinggi di atas kota nan terlelap, seekor burung hantu bertengger sendirian di balkon besi berukir.
        - tinggi di atas kota yang terlelap, seekor burung hantu bertengger sendirian di balkon besi berukir.
        - tinggi di atas kota yang terlelap, seekor burung hantu sendirian bertengger di balkon besi berukir.
        - tinggi di atas kota yang terlelap, bertengger seekor burung hantu sendirian di balkon besi berukir.
        - seekor burung hantu bertengger sendirian di balkon besi berukir, tinggi di atas kota yang terlelap.
        - seekor burung hantu bertengger sendirian di balkon besi berukir nan tinggi di atas kota yang terlelap.
        - di atas kota yang terlelap, seekor burung hantu bertengger sendirian di balkon besi berukir nan tinggi.
      not: balkon besi nan berukir > nan berukir balkon besi / besi balkon berukir nan @adjective-after-noun / balkon besi berukir nan @word-before-word(nan,berukir)
    setting-a-scene.5:
      say: S air_laut=tide:air_laut | V [ tengah=PROGRESSIVE@literary-form(tengah) ] surut=ebb , | L2 [ dan=and ] | S2 pelabuhan=harbor [ yang=RELATIVE ] lengang=empty:lengang [ itu=that>DEFINITE ] | V2 berbau=smell | C2 garam=salt .
      clauses: 2=main
      also: S2 V2 C2 , L2 S V
    foreshadowing.1:
      say: M sedikit=a-little pun=even:pun | S ia=she:ia | V tak=not:tak menyangka=suspect:menyangka>know | L2 [ bahwa=that-clause ] | S2 hal_sepele=trifle ini=this | T2 [ kelak=later:kelak@foreshadow-with(kelak) ] | V2 akan=FUTURE mengubah=change | O2 jalan=course-direction hidupnya=life+her .
      clauses: 2=O
      also:
        - (M S V / S (M V)) L2 ((S2 T2) V2 O2 / S2 V2 O2 T2)
        - ia tak sedikit pun menyangka bahwa hal sepele ini kelak akan mengubah jalan hidupnya.
        - tak sedikit pun ia menyangka bahwa hal sepele ini kelak akan mengubah jalan hidupnya.
        - S V L2 ((S2 T2) V2 O2 / S2 V2 O2 T2) ~M
      not: akan mengubah > akan berubah @transitive-pair(berubah,mengubah) / mengubah akan @marker-before-verb(akan) / akan untuk mengubah @word-not-needed(untuk)
    foreshadowing.2:
      say: T bertahun-tahun=year+PLURAL kemudian=later , | S ia=he:ia | V akan=FUTURE@foreshadow-with(akan) mengenang=reminisce>remember | O senyumnya=smile-noun+her yang=RELATIVE penuh_teka-teki=inscrutable | L2 dan=and | T2 akhirnya=finally | V2 memahami=understand:memahami | O2 artinya=meaning+its .
      clauses: 2=main
      also:
        - S (T V-O) L2 T2 V2 O2
        - bertahun-tahun kemudian, ia mengenang senyumnya yang penuh teka-teki dan akhirnya memahami artinya.
    foreshadowing.3:
      say: T waktu_itu=at-that-time | S tak_seorang_pun=nobody di_antara=among kami=we:kami+EXCLUSIVE | V menduga=suspect@foreshadow-with(tak_seorang_pun_menduga) | L2 [ bahwa=that-clause ] | S2 gerimis=rain:gerimis [ itu=that>DEFINITE ] | V2 menandakan=herald | O2 [ datangnya=come+NOMINALIZER ] banjir=flood terbesar=big+SUPERLATIVE abad=century ini=this .
      clauses: 2=O
      also:
        - S (T V) L2 S2 V2 O2
        - waktu itu tak seorang pun di antara kami yang menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - tak seorang pun di antara kami waktu itu yang menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - tak seorang pun di antara kami yang waktu itu menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - tak seorang pun di antara kami yang menduga waktu itu bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - waktu itu di antara kami tak seorang pun menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - waktu itu di antara kami tak seorang pun yang menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - di antara kami tak seorang pun waktu itu menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
        - di antara kami waktu itu tak seorang pun yang menduga bahwa gerimis itu menandakan datangnya banjir terbesar abad ini.
      not: bahwa > yang @word-for-this-sense(bahwa,yang) / untuk / agar @that-clause-with(bahwa)
    foreshadowing.4:
      say: S itu=it | T [ kelak=later:kelak@foreshadow-with(kelak) ] | V menjadi=become>be | C musim_panas=summer terakhir=last mereka=they>their bersama=together | Tb sebelum=before keretakan=rift [ di_antara=among>between ] keluarga=family mereka=they>their .
      also:
        - T S V C Tb
        - Tb , (S T) V C
        - itu kelak menjadi musim panas bersama terakhir mereka sebelum keretakan di antara keluarga mereka.
    foreshadowing.5:
      say: T kelak=later:kelak>eventually@foreshadow-with(kelak) | S waktu=time | V [ akan=FUTURE ] membuktikan=prove>vindicate | S2 saya=i | C2 benar=right-person>vindicate , | L3 tetapi=but | T3 malam=evening itu=that | S3 peringatan=warning saya=i>my | V3 disambut=receive:menyambut+PASSIVE | M3 [ dengan=with ] cemoohan=derision .
      clauses: 2=O 3=main
      also:
        - ((T S) V S2 C2 / S V S2 C2 T) , L3 ((T3 S3) V3 M3 / S3 V3 M3 T3)
        - (T S) V S2 C2 , L3 T3 S3 V3 M3
      not: kelak waktu akan > kelak waktu akan untuk @word-not-needed(untuk) / kelak kali akan @word-for-this-sense(waktu,kali) / kelak waktu sedang @foreshadow-with(akan)
    story.1:
      say: S kabut=fog | V terhampar=lie | P di_atas=over sungai=river , | L2 dan=and | S2 sesosok=one+figure-person tubuh=body merana=forlorn | V2 duduk=sit | V2b menunggu=wait | O2 bus=bus terakhir=last .
      clauses: 2=main
    story.2:
      say: S dialah=he+EMPHASIS>it | C Leo=leo , | S2 yang=RELATIVE | V2 tengah=PROGRESSIVE merenungi=brood | O2 novelnya=novel+his | S3 yang=RELATIVE | V3 sudah=already ditolak=reject+PASSIVE | E3@doer-after-verb sembilan=nine penerbit=publisher .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S ia=he:ia | V meninggalkan=leave-behind | O naskahnya=manuscript+his | P di=on:di bangku=bench , | L2 tanpa=without>not | V2 tahu=know | L3 bahwa=that-clause | S3 naskah=manuscript>it itu=that>DEFINITE | V3 akan=FUTURE kembali=return | T3 dalam_waktu=within seminggu=one+week .
      clauses: 3=O2
    story.4:
      say: S sopir=driver bus=bus | V menemukannya=find+it , | V2 membacanya=read+it | T2 dalam_semalam=overnight , | L3 lalu=then>and | V3 menyerahkannya=hand-verb+it | R3 kepada=to:kepada putrinya=daughter+his , | X3@aside-after-phrase seorang=INDEFINITE editor=editor .
      clauses: 2=main 3=main
    story.5:
      say: S naskah=manuscript>it itu=that>DEFINITE | V kembali=return | M bersama=with:bersama sebuah=INDEFINITE kontrak=contract dan=and catatan=note dari=from sang=DEFINITE sopir=driver , | S2 yang=RELATIVE | V2 menuntut=demand | O2 sekuelnya=sequel+its .
      clauses: 2=in-M
  questions:
    - Di mana Leo meninggalkan naskahnya? | Di bangku. | Di dalam bus. | Di perpustakaan.
    - Siapakah editor itu? | Putri sang sopir. | Istri sang sopir. | Teman Mia.

layers:
  title: Kalimat berlapis
  patterns:
    nested-clauses:
      name: Menyisipkan satu gagasan ke dalam gagasan lain
      shape: S V bahwa S yang V … V O
      notes: nested-clauses that-clause-with(bahwa) relative-with(yang)
    the-aside:
      name: Menyelipkan komentar sampingan
      shape:
        - S , harus diakui , V
        - S , seperti yang E V , C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S aku=i:aku+FAMILIAR | V menduga=suspect | L2 [ bahwa=that-clause ] | S2 pria=man | S3 yang=RELATIVE@nested-clauses | V3 menjual=sell | O3 jam=clock antik=antique ini=this | R3 kepada=to:kepada kita=we:kita+INCLUSIVE | V2 [ telah=PERFECT ] mengarang=fabricate | O2 seluruh=whole cerita=story asal-usulnya=origin+its .
      clauses: 2=O 3=in-S2
      not: pria yang > pria siapa @word-for-this-sense(yang,siapa) / yang pria @relative-after-noun / pria yang dia @word-not-needed(dia)
      also: S V L2 S2 S3 V3 R3 O3 V2 O2
    nested-clauses.2:
      say: S kurator=curator [ itu=that>DEFINITE ] | V mengakui=admit | L2 [ bahwa=that-clause ] | S2 vas=vase | S3 yang=RELATIVE@nested-clauses | V3 dibeli=buy+PASSIVE | E3@doer-after-verb museum=museum | V2 [ adalah=be ] | C2 tiruan=copy-imitation .
      clauses: 2=O 3=in-S2
      also: kurator mengakui bahwa vas yang dibeli museum itu adalah tiruan.
      not: dibeli museum > museum membeli / membeli museum @form-needed(PASSIVE) / museum dibeli @doer-after-verb
    nested-clauses.3:
      say: S kamu=you | V tahu=know | L2 apakah=whether | S2 [ para=PLURAL ] sopir=driver | L3 yang=RELATIVE@nested-clauses | S3 truknya=truck+their:-nya | V3 bertabrakan=collide | T3 kemarin=yesterday | T2 masih=still | V2 [ ada=be:ada ] | P2 di=in rumah_sakit=hospital ?
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 L3 (T3 S3) V3 T2 V2 P2
        - S V S2 L3 S3 (V3 T3) L2 T2 V2 P2
        - apakah kamu tahu para sopir yang truknya bertabrakan kemarin masih ada di rumah sakit?
    nested-clauses.4:
      say: S saya=i | C senang=glad | L2 [ karena=because>that-clause ] | S2 bab=chapter | S3 yang=RELATIVE@nested-clauses | V3 dianggap=consider-regard+PASSIVE | C3 mubazir=superfluous | E3 oleh=by editor=editor saya=i>my | V2 menjadi=become | C2 favorit=favorite pembaca=reader .
      clauses: 3=in-S2
      also:
        - S C L2 S2 S3 (E3 V3) C3 V2 C2
        - saya senang karena bab yang dianggap editor saya mubazir menjadi favorit pembaca.
        - saya senang karena bab yang dianggap oleh editor saya mubazir menjadi favorit pembaca.
        - saya senang karena bab yang dianggap mubazir oleh editor menjadi favorit pembaca.
      not: dianggap > menganggap / beranggapan @form-needed(PASSIVE) / adalah dianggap @word-not-needed(adalah)
    nested-clauses.5:
      say: S [ para=PLURAL ] dokter=doctor | V memperingatkan=warn | L2 bahwa=that-clause | S2 orang=people | S3 yang=RELATIVE@nested-clauses | M3 terlalu=too sedikit=little-amount | V3 tidur=sleep | C2 lebih=more rentan=prone | M2 [ terhadap=to:terhadap ] infeksi=infection .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 S3 V3 M3 C2 M2
        - S V , S2 S3 (V3 M3) C2 M2 ~L2
    the-aside.1:
      say: S keputusan=decision [ itu=that>DEFINITE ] , | X@aside-after-phrase harus=must diakui=admit+PASSIVE>say@extra-information , | V diambil=take+PASSIVE>make | M terlalu=too cepat=quickly:cepat [ dan=and ] tanpa=without musyawarah=consultation [ apa_pun=anything>any ] .
      also:
        - X , S V M
        - S V M , X
        - keputusan itu, harus diakui, diambil tanpa musyawarah apa pun dan terlalu cepat.
        - keputusan itu, harus diakui, terlalu cepat diambil dan tanpa musyawarah apa pun.
        - harus diakui, keputusan itu terlalu cepat diambil dan tanpa musyawarah apa pun.
      not: harus diakui > harus mengakui / diakui harus / harus pengakuan @fixed-expression(harus_diakui)
    the-aside.2:
      say: S kakak=older-brother:kakak saya=i>my , | S2 yang=RELATIVE | X2@aside-after-phrase omong-omong=incidentally@extra-information | V2 membenci=abhor | O2 pidato=speech panjang=long , | V berbicara=speak | T [ selama=for-duration ] hampir=almost dua=two jam=hour .
      clauses: 2=in-S
      also:
        - T S , S2 X2 V2 O2 , V
        - X2 , S , S2 V2 O2 , V T
        - kakak saya, yang omong-omong membenci pidato panjang, berbicara hampir selama dua jam.
        - S , X2 , S2 V2 O2 , V T
        - S , S2 X2 V2 O2 , T V
    the-aside.3:
      say: S jalan=road pegunungan=mountain:pegunungan [ itu=that>DEFINITE ] , | L2 seperti=like-similar>as@extra-information [ yang=RELATIVE ] | X2 mungkin=may>probably | E2 Ibu=mother>you | V2 ingat=remember , | C terkenal=notoriously rawan=treacherous | T pada=in:pada musim_dingin=winter .
      also:
        - L2 (X2 E2) V2 , (S C T / (T S) C)
        - S , L2 (X2 E2) V2 , (C T)
        - (T S-C) , L2 (X2 E2) V2
        - jalan pegunungan itu, seperti yang mungkin diingat Ibu, terkenal rawan pada musim dingin.
      not: Ibu ingat > Ibu diingat / Ibu mengingat @form-needed(OBJECT_VOICE) / kamu ingat @polite-you(Ibu)
    the-aside.4:
      say: S kemiripannya=resemblance+her dengan=with ibunya=mother+her , | L2 [ dan=and ] | S2 saya=i | V2 tidak=not melebih-lebihkan=exaggerate@extra-information , | C sungguh=really mencengangkan=uncanny .
      clauses: 2=main
      also:
        - S C , L2 S2 V2
        - S2 V2 , S C
        - C S , L2 S2 V2
    the-aside.5:
      say: S metode=method kami=we:kami+EXCLUSIVE>our , | L2 kalau=if@extra-information [ memang=admittedly ] | V2 bisa=can disebut=call-name+PASSIVE | C2 metode=method , | T awalnya=at-first | C agak=rather serampangan=haphazard .
      also:
        - T S , L2 V2 C2 , C
        - S , L2 V2 C2 , C T
        - ((T S) C / S C T) , L2 V2 C2
        - L2 V2 C2 , ((T S) C / S C T)
      not: bisa disebut > disebut bisa @helper-before-verb / bisa sebutan @form-needed(PASSIVE) / bisa adalah disebut @word-not-needed(adalah)
    story.1:
      say: S Leo=leo | V takut=fear-verb | S2 teman-teman=friend+PLURAL | S3 yang=RELATIVE | V3 mengilhami=inspire | O3 tokoh-tokohnya=character-story+PLURAL+his | V2 akan=FUTURE kesal=resent | M2 dengan=with potret=portrait diri=self mereka=they>their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S novel=novel itu=that>DEFINITE , | X@aside-after-phrase harus=must diakui=admit+PASSIVE , | V menggambarkan=describe | O semua=all kebiasaan_unik=idiosyncrasy mereka=they>their | M secara_terperinci=in-detail .
    story.3:
      say: C alangkah=how:alangkah cemasnya=consternation | S Leo=leo>his | L2 ketika=when-link | S2 Bu_Novak=ms-novak , | X2@aside-after-phrase model=model-original bagi=for:bagi tokoh=character-story ratunya=queen+his yang=RELATIVE angkuh=haughty , | V2 meminta=ask-request | V2b bertemu=meet>see .
    story.4:
      say: X menurut=think:menurut saya=i , | S sang=DEFINITE ratu=queen , | S2 yang=RELATIVE | V2 disebut=call-name+PASSIVE | C2 sulit=difficult | E2 oleh=by semua_orang=everyone , | V adalah=be | C satu-satunya=sole tokoh=character-story Anda=you:Anda+POLITE>your yang=RELATIVE berakal_sehat=sensible .
      clauses: 2=in-S
    story.5:
      say: L lalu=then , | M tanpa=without sepatah=one+CLASSIFIER kata=word teguran=reproach pun=even:pun , | S ia=she:ia | V menyerahkan=hand-verb | O daftar=list empat_puluh=forty kesalahan=mistake ejaan=spelling | R kepada=to:kepada Leo=leo>he .
  questions:
    - Apa pendapat Bu Novak tentang sang ratu? | Dia berakal sehat. | Dia kejam. | Dia membosankan.
    - Apa yang diberikannya kepada Leo? | Daftar kesalahan. | Surat dari pengacaranya. | Buku untuk ditandatangani.

near-misses:
  title: Nyaris saja
  patterns:
    deciding-factor:
      name: Menyebutkan faktor penentu
      shape: kalau bukan karena M , S pasti sudah V
      notes: were-it-not-with(kalau_bukan_karena) unreal-result-with(pasti_sudah)
    on-the-verge:
      name: Menyatakan sesuatu yang nyaris terjadi
      shape:
        - S berada di ambang P
        - S hampir V
        - S nyaris V
      notes: on-the-verge-with(di_ambang) on-the-verge-with(hampir) nearly-with(nyaris)
  sentences:
    deciding-factor.1:
      say: M kalau=if bukan=not:bukan@were-it-not-with(kalau_bukan_karena) karena=because-of subsidi=subsidy tahunan=annual , | S teater=theater [ itu=that>DEFINITE ] | X [ pasti=must-deduction>CONDITIONAL ] | V sudah=already tutup=close:tutup | T sejak_dulu=long-ago .
      also:
        - M , ((S X) V T / (T S) X V)
        - (S X) V T M
        - kalau bukan karena subsidi tahunan, teater itu pasti sudah sejak dulu tutup.
        - kalau bukan karena subsidi tahunan, teater itu sudah pasti tutup sejak dulu.
        - kalau bukan karena subsidi tahunan, sudah sejak dulu teater itu tutup.
        - teater itu pasti sudah sejak dulu tutup kalau bukan karena subsidi tahunan.
        - kalau bukan karena subsidi tahunan itu, teater pasti sudah tutup sejak dulu.
      not: kalau bukan karena > bukan kalau karena / kalau jangan karena / kalau bukan kepada @fixed-expression(kalau_bukan_karena)
    deciding-factor.2:
      say: M kalau=if bukan=not:bukan@were-it-not-with(kalau_bukan_karena) karena=because-of nasihat=counsel bijak=wise Ibu=mother>your , | S saya=i | X [ pasti=must-deduction>CONDITIONAL ] | V sudah=already menandatangani=sign | O kontrak=contract itu=that .
      also:
        - M , X S V O
        - (S X) V O M
        - kalau bukan karena nasihat bijak Ibu, saya sudah pasti menandatangani kontrak itu.
    deciding-factor.3:
      say: M kalau=if bukan=not:bukan@were-it-not-with(kalau_bukan_karena) karena=because-of jemunya=drudgery:rasa_jemu | V2 mencuci=wash | O2 piring=dishes | T2 setiap=every>daily hari=day>daily , | S pekerjaan=job saya=i>my | X pasti=must-deduction>CONDITIONAL | C sempurna=perfect .
      clauses: 2=in-M
      also:
        - M (V2-O2 T2) , (S X) C
        - (S X) C M (V2-O2 T2)
      not: kalau bukan karena > karena bukan kalau / kalau bukan sehingga / kapan bukan karena @fixed-expression(kalau_bukan_karena)
    deciding-factor.4:
      say: M tanpa=without@were-it-not-with(tanpa) ketangkasan=agility kiper=goalkeeper kami=we:kami+EXCLUSIVE>our yang=RELATIVE mengagumkan=remarkable , | S kami=we:kami+EXCLUSIVE | X [ pasti=must-deduction>CONDITIONAL ] | V [ sudah=already ] kalah=lose-game | P di=in final=final-match .
      also:
        - M , X S V P
        - (S X) V P M
        - tanpa ketangkasan mengagumkan kiper kami, kami pasti sudah kalah di final.
        - tanpa ketangkasan kiper kami yang mengagumkan, kami sudah pasti kalah di final.
        - kami pasti sudah kalah di final tanpa ketangkasan mengagumkan kiper kami.
    deciding-factor.5:
      say: M andai=if:andai bukan=not:bukan@were-it-not-with(andai_bukan_karena) karena=because-of sifat_pemalunya=timidity+his , | S semua_orang=everyone | X pasti=must-deduction>CONDITIONAL | V tahu=know | O [ tentang=about ] bakat=aptitude musiknya=music+his .
      also:
        - M , X S V O
        - (S X) V O M
      not: andai bukan karena > bukan andai karena / andai jangan karena / andai bukan supaya @fixed-expression(andai_bukan_karena)
    on-the-verge.1:
      say: S perusahaan=company [ itu=that>DEFINITE ] | V [ berada=be:berada ] | P di=at ambang=verge@on-the-verge-with(di_ambang) keruntuhan=collapse-noun | L2 ketika=when-link | S2 [ seorang=INDEFINITE ] dermawan=philanthropist | V2 membayar=pay | O2 utangnya=debt+its .
      also:
        - L2 S2 V2 O2 , S V P
        - L2 S V P , S2 V2 O2
        - S2 V2 O2 L2 S V P
      not: di ambang keruntuhan > di keruntuhan ambang @word-before-noun(di_ambang) / ke ambang keruntuhan / atas ambang keruntuhan @fixed-expression(di_ambang)
    on-the-verge.2:
      say: S sungai-sungai=river+PLURAL ini=this | T dulu=formerly | V dipenuhi=teem | O ikan=fish | S2 yang=RELATIVE | T2 kini=now:kini | V2 [ berada=be:berada ] | P2 di=at ambang=verge@on-the-verge-with(di_ambang) kepunahan=extinction .
      clauses: 2=in-O
      also: T S V O S2 T2 V2 P2
    on-the-verge.3:
      say: S saya=i | X [ sudah=already ] hampir=almost>verge@on-the-verge-with(hampir) | V menegur=rebuke | O asisten=assistant [ saya=i>my ] | L2 ketika=when-link | V2 menyadari=notice | O2 kesalahan=mistake [ saya=i>my ] sendiri=own .
      also:
        - L2 V2 O2 , S X V O
        - X S V O L2 V2 O2
        - saya sudah hampir menegur asisten saya ketika saya menyadari kesalahan sendiri.
        - saya hampir menegur asisten ketika saya menyadari kesalahan saya sendiri.
        - ketika sudah hampir menegur asisten saya, saya menyadari kesalahan saya sendiri.
        - ketika saya sudah hampir menegur asisten saya, saya menyadari kesalahan sendiri.
        - saya menyadari kesalahan saya sendiri ketika sudah hampir menegur asisten saya.
      not: hampir menegur > menegur hampir @adverb-before-verb / hampir dari menegur @word-not-needed(dari) / hampir ke menegur @word-not-needed(ke)
    on-the-verge.4:
      say: L2 setelah=after | T2 bertahun-tahun=year+PLURAL | V2 menerka-nerka=speculate>conjecture , | S [ para=PLURAL ] ilmuwan=scientist | X [ tinggal=remain:tinggal ] selangkah_lagi=about-to:selangkah_lagi>verge@on-the-verge-with(selangkah_lagi) | V mengungkap=unravel | O misteri=mystery [ itu=that>DEFINITE ] .
      also:
        - L2 V2 T2 , S X V O
        - L2 (V2 T2) , X S V O
        - S X V O L2 (T2 V2)
    on-the-verge.5:
      say: S dia=she | C begitu=so-degree gembira=elated | M karena=because-of kabar=news itu=that>DEFINITE | L2 sehingga=so:sehingga>that-clause | X2 nyaris=almost:nyaris>verge@nearly-with(nyaris) | V2 menangis=cry>tear .
      also:
        - M , S C L2 X2 V2
        - C S M L2 X2 V2
        - S C L2 X2 V2 M
        - S , M , C L2 X2 V2
        - begitu gembira karena kabar itu sehingga dia nyaris menangis.
      not: nyaris menangis > menangis nyaris @adverb-before-verb / nyaris dari menangis @word-not-needed(dari) / nyaris adalah menangis @word-not-needed(adalah)
    story.1:
      say: S Tom=tom | X sudah=already hampir=almost>verge | V tertidur=fall-asleep | L2 ketika=when-link | S2 anjingnya=dog+his | V2 mulai=begin | V2b menggonggong=bark | M2 histeris=hysterically .
    story.2:
      say: L2 karena=because | V2 tidak_mampu=unable menenangkan=calm-verb | O2 hewan=animal itu=that>DEFINITE , | M dengan_enggan=reluctantly | S ia=he:ia | V mengikutinya=follow+it | P ke=to restoran=restaurant .
    story.3:
      say: P di=in dapur=kitchen , | S sehelai=INDEFINITE+CLASSIFIER handuk=towel hangus=singe di_atas=on kompor=stove panas=hot | X sudah=already hampir=about-to | V terbakar=catch-fire .
    story.4:
      say: M kalau=if bukan=not:bukan karena=because-of anjingnya=dog+his yang=RELATIVE gagah_berani=heroic , | S Tom=tom | X pasti=must-deduction>CONDITIONAL | V sudah=already kehilangan=lose | O semuanya=everything .
    story.5:
      say: L namun=however , | S sang=DEFINITE pahlawan=hero-brave | V mengabaikan=ignore | O kompor=stove itu=that>DEFINITE | L2 dan=and | V2 memandangi=gaze | O2 kulkas=refrigerator | M2 dengan=with>ADVERBIAL penuh_damba=wistfully .
      clauses: 2=main
  questions:
    - Apa yang hampir terbakar? | Handuk. | Tirai. | Daftar menu.
    - Apa yang sebenarnya menarik perhatian anjing itu? | Kulkas. | Asap. | Kucing di luar.

economy:
  title: Hemat kata
  patterns:
    leaving-out-repeats:
      name: Menghilangkan yang berulang
      shape: S V dalam M , sedangkan S dalam M
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Merujuk kembali secara berurutan
      shape:
        - yang pertama C dan yang kedua C
        - S dan S masing-masing V O dan O
      notes: former-latter-with(yang_pertama,yang_kedua) respectively-with(masing-masing)
  sentences:
    leaving-out-repeats.1:
      say: S sebagian=some orang=people | V menemukan=find | O kebahagiaan=happiness | P dalam=in:dalam spontanitas=spontaneity , | L2 [ dan=and ] | S2 sebagian=some lagi=again>other@repeat-left-out | P2 dalam=in:dalam rutinitas=routine [ yang=RELATIVE ] terencana=plan-verb:terencana rapi=carefully:rapi .
      clauses: 2=main
      not: sebagian lagi > lagi sebagian @word-before-word(sebagian,lagi) / lain sebagian @word-before-word(sebagian,lain) / sebagian lagi melakukan @repeat-left-out
      also:
        - sebagian orang menemukan kebahagiaan dalam spontanitas, dan sebagian lain dalam rutinitas yang terencana rapi.
        - sebagian orang menemukan kebahagiaan dalam spontanitas, dan sebagian yang lain dalam rutinitas terencana rapi.
    leaving-out-repeats.2:
      say: S adik=younger-sister:adik saya=i>my | V punya=have | O bakat=knack | P dalam=in:dalam sains=science , | L2 [ sedangkan=whereas>and ] | S2 saya=i@repeat-left-out | P2 dalam=in:dalam memasak=cooking .
      clauses: 2=main
      also:
        - S2 V O P2 , L2 S P
        - adik saya punya bakat sains, sedangkan saya memasak.
      not: sedangkan saya > sedangkan saya melakukan @repeat-left-out / melainkan saya @word-for-this-sense(sedangkan,melainkan) / saya sedangkan @linker-between-clauses
    leaving-out-repeats.3:
      say: S kritikus=critic pertama=first | V menyebut=call-name | O novel=novel [ itu=that>DEFINITE ] | C puitis=lyrical , | S2 yang=NOMINALIZER@stand-in-word(yang) kedua=second | C2 sentimental=sentimental@repeat-left-out , | L3 [ dan=and ] | S3 yang=NOMINALIZER ketiga=third | C3 membosankan=tedious .
      clauses: 2=main 3=main
    leaving-out-repeats.4:
      say: S kami=we:kami+EXCLUSIVE | V mengalokasikan=allot | O dua=two jam=hour | R untuk=for presentasi=presentation | Ob [ dan=and ] hanya=only@repeat-left-out sepuluh=ten menit=minute | Rb untuk=for pertanyaan=question .
      also:
        - R , S V O Ob Rb
        - kami mengalokasikan dua jam untuk presentasi dan untuk pertanyaan hanya sepuluh menit.
        - untuk presentasi kami mengalokasikan dua jam, dan untuk pertanyaan hanya sepuluh menit.
        - kami hanya mengalokasikan sepuluh menit untuk pertanyaan dan dua jam untuk presentasi.
    leaving-out-repeats.5:
      say: S dia=she | V bisa=can [ saja=PARTICLE ] berpura-pura=feign | C sakit=sick>illness | L2 untuk=so-that:untuk | V2 menghindari=avoid | O2 rapat=meeting , | L3 tetapi=but | S3 [ dia=she ] | V3 tidak=not mau=want>choose@repeat-left-out .
      clauses: 3=main
      also:
        - L2 V2 O2 , S V C , L3 S3 V3
        - bisa saja dia berpura-pura sakit untuk menghindari rapat, tetapi dia tidak mau.
      not: tidak mau > tidak mau untuk @word-not-needed(untuk) / tidak mau ke @word-not-needed(ke) / mau tidak @negation-before-verb
    former-and-latter.1:
      say: S saya=i | V punya=have | O [ seekor=INDEFINITE ] kucing=cat dan=and [ seekor=INDEFINITE ] anjing=dog , | S2 yang=NOMINALIZER pertama=first>former-first@former-latter-with(yang_pertama,yang_kedua) | C2 malas=lazy | L3 [ dan=and ] | S3 yang=NOMINALIZER kedua=second>latter | C3 lincah=energetic .
      clauses: 2=main 3=main
      not: yang kedua > kedua yang @word-before-word(yang,kedua) / yang dua @word-for-this-sense(kedua,dua) / yang berdua @word-for-this-sense(kedua,berdua)
    former-and-latter.2:
      say: S gedung=building utama=main dan=and gedung_tambahan=annex | X masing-masing=respectively@respectively-with(masing-masing) | V memiliki=have:memiliki | O dua_puluh=twenty dan=and dua_belas=twelve kamar=room .
      also:
        - S V X O
        - gedung tambahan dan gedung utama masing-masing memiliki dua belas dan dua puluh kamar.
      not: masing-masing > setiap @word-for-this-sense(masing-masing,setiap) / saling @word-for-this-sense(masing-masing,saling) / masing-masing dari @word-not-needed(dari)
    former-and-latter.3:
      say: L2 jika=if:jika | S2 [ saya=i ] | V2 harus=must memilih=choose | O2 [ antara=between ] sanjungan=flattery dan=and kritik=criticism [ yang=RELATIVE ] jujur=candid , | S saya=i | V lebih_suka=prefer | O yang=NOMINALIZER terakhir=last>latter@former-latter-with(yang_pertama,yang_terakhir) .
      also: S V O L2 S2 V2 O2
    former-and-latter.4:
      say: S putra=son dan=and putri=daughter mereka=they>their | X masing-masing=respectively@respectively-with(masing-masing) | V belajar=study | O zoologi=zoology dan=and antropologi=anthropology .
      also:
        - S V X O
        - putri dan putra mereka masing-masing belajar antropologi dan zoologi.
    former-and-latter.5:
      say: S kami=we:kami+EXCLUSIVE | V mempertimbangkan=consider | O [ baik=both:baik ] kayu=wood maupun=and:maupun baja=steel , | L2 tetapi=but | S2 hanya=only yang=NOMINALIZER terakhir=last>latter@former-latter-with(yang_pertama,yang_terakhir) | C2 [ yang=FOCUS ] cukup=sufficiently awet=durable .
      clauses: 2=main
      not: hanya yang terakhir > hanya terakhir @word-needed(yang) / hanya yang pengakhiran / hanya yang berakhir @former-latter-with(yang_pertama,yang_terakhir)
    story.1:
      say: S Tom=tom dan=and Omar=omar | V mengikuti=take-part | O lomba=contest memasak=cooking sup=soup , | S2 yang_pertama=former-first | M2@manner-after-subject dengan_percaya_diri=confidently | L3 dan=and | S3 yang=NOMINALIZER kedua=second>latter | M3@manner-after-subject tanpa_sengaja=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V membawa=bring | O koleksi=collection rempah=spice langka=rare yang=RELATIVE mencengangkan=formidable , | L2 sedangkan=whereas>and | S2 Omar=omar | O2 hanya=only>sole sebutir=one+CLASSIFIER bawang=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first di_luar_dugaan=unexpected:di_luar_dugaan>amazement semua_orang=everyone , | S sang=DEFINITE koki=cook-noun dan=and sang=DEFINITE guru=teacher | Xb masing-masing=respectively | V meraih_peringkat=finish-rank | C kedua=second dan=and pertama=first .
    story.4:
      say: S Omar=omar | C terperanjat=aghast | L2 ketika=when-link | V2 menyadari=realize>discover | L3 bahwa=that-clause | S3 ia=he:ia | V3 telah=PERFECT membawa=bring>carry | O3 panci=pot cadangan=spare Tom=tom | R3 kepada=to:kepada para=PLURAL juri=judge-contest .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V berbesar_hati=magnanimous | Vb dikalahkan=lose-game+CAUSATIVE+PASSIVE | E oleh=by dirinya=self+his sendiri=own , | L2 jadi=so | S2 ia=he:ia | V2 menyimpan=keep | O2 medalinya=medal+DEFINITE , | L3 sedangkan=whereas>and | S3 Omar=omar | O3 bunganya=flower+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Mengapa Omar menang? | Dia tanpa sengaja menyajikan sup Tom. | Dia memakai rempah langka. | Para juri sangat suka bawang.
    - Apa yang disimpan Omar? | Bunganya. | Medalinya. | Pancinya.

the-last-word:
  title: Kata penutup
  patterns:
    conceding-then-returning:
      name: Mengakui satu hal, lalu kembali ke pendapat sendiri
      shape:
        - S memang C , tetapi S tetap V
        - memang benar bahwa S V , tetapi S V
      notes: concede-return-with(memang,tetapi) still-with(tetap)
    all-the-more:
      name: Memberi alasan yang makin menguatkan
      shape: S justru semakin C karena S V
      notes: all-the-more-with(semakin) reason-with(karena)
  sentences:
    conceding-then-returning.1:
      say: S metode=method ini=this | X memang=admittedly@concede-return-with(memang,tetapi) | C ketinggalan_zaman=outmoded , | L2 tetapi=but | T2 masih=still | V2 berfungsi=work-function | M2 lebih=more baik=well:baik daripada=than yang=NOMINALIZER lain=other .
      clauses: 2=main
      also:
        - X S C , L2 T2 V2 M2
        - S X C , L2 T2 M2 ~V2
      not: tetapi > melainkan @word-for-this-sense(tetapi,melainkan) / maupun @concede-return-with(memang,tetapi) / tetapi bahwa @word-not-needed(bahwa)
    conceding-then-returning.2:
      say: C [ memang=admittedly@concede-return-with(memang,tetapi) ] benar=true | L2 [ bahwa=that-clause ] | S2 banyak=many tugas=task | V2 dapat=can:dapat diotomatiskan=automate+PASSIVE , | L3 tetapi=but | S3 pertimbangan=judgment manusia=human | V3 tetap=remain | C3 [ yang=NOMINALIZER ] terpenting=paramount .
      clauses: 2=S 3=main
      also:
        - C L2 S2 V2 , L3 C3 V3 S3
        - banyak tugas memang dapat diotomatiskan, tetapi pertimbangan manusia tetap yang terpenting.
        - benar bahwa banyak tugas memang dapat diotomatiskan, tetapi pertimbangan manusia tetap yang terpenting.
        - benar memang bahwa banyak tugas dapat diotomatiskan, tetapi pertimbangan manusia tetap yang terpenting.
    conceding-then-returning.3:
      say: S dia=he | X boleh=may-allowed>may@concede-return-with(boleh_saja,tetapi) [ saja=PARTICLE ] | C [ seorang=INDEFINITE ] penyendiri=recluse , | L2 tetapi=but | S2 [ dia=he ] | T2 tidak_pernah=never | V2 menolak=refuse | V2b membantu=help | O2 tetangga=neighbor .
      clauses: 2=main
      also:
        - X S C , L2 S2 T2 V2 V2b O2
        - S C , L2 S2 T2 V2 V2b O2 ~X
      not: boleh saja > saja boleh / boleh hanya / membolehkan saja @fixed-expression(boleh_saja)
    conceding-then-returning.4:
      say: V kuakui=i:ku-+concede@concede-return-with(kuakui,tapi) | S2 kamu=you | X2 [ memang=admittedly ] | C2 lelah=tired , | L3 tapi=but:tapi | S3 itu=that | V3 tidak=not membenarkan=excuse-verb | O3 ucapanmu=remark+your yang=RELATIVE merendahkan=disparaging .
      clauses: 2=O 3=main
      also:
        - (V X2) S2 C2 , L3 S3 V3 O3
        - S2 X2 C2 , V , L3 S3 V3 O3
    conceding-then-returning.5:
      say: X tentu_saja=of-course@concede-return-with(tentu_saja,tetapi) | S kami=we:kami+EXCLUSIVE | V punya=have | O keraguan=qualm , | L2 tetapi=but | X2@comment-first kenyataannya=fact+DEFINITE | S2 rencana=plan [ itu=that>DEFINITE ] | V2 berhasil=succeed .
      clauses: 2=main
      also: (X S) V O , L2 (X2 S2) V2
      not: tetapi kenyataannya > melainkan kenyataannya @word-for-this-sense(tetapi,melainkan) / tetapi pernyataan @word-for-this-sense(kenyataannya,pernyataan) / maupun kenyataannya @concede-return-with(tentu_saja,tetapi)
    all-the-more.1:
      say: S keberhasilannya=success+her | C semakin=all-the-more@all-the-more-with(semakin) mengagumkan=remarkable | L2 karena=because | S2 dia=she | V2 tidak=not punya=have | O2 siapa_pun=anyone>nobody | M2 untuk=so-that:untuk diteladani=emulate+PASSIVE .
      also: L2 S2 V2 O2 M2 , S C
      not: semakin mengagumkan > mengagumkan semakin @word-before-word(semakin,mengagumkan) / semakin adalah mengagumkan @no-verb-be / semakin paling mengagumkan @word-not-needed(paling)
    all-the-more.2:
      say: S keheningan=silence [ itu=that>DEFINITE ] | X [ justru=but-rather:justru>EMPHASIS ] | C semakin=all-the-more@all-the-more-with(semakin) mencekam=unnerving | L2 karena=because | S2 rumah=house [ itu=that>DEFINITE ] | C2 penuh=full anak-anak=child+PLURAL .
      also:
        - S C X L2 S2 C2
        - X L2 S2 C2 , S C
        - L2 S2 C2 , S X C
        - X S C L2 S2 C2
    all-the-more.3:
      say: S saya=i | M semakin=all-the-more@all-the-more-with(semakin) | V menghargai=value-verb | O kunjungan=visit-noun Anda=you:Anda+POLITE>your | L2 karena=because | S2 Anda=you:Anda+POLITE | C2 begitu=so-degree sibuk=busy .
      also:
        - L2 S2 C2 , S M V O
        - M S V O L2 S2 C2
        - L2 S2 C2 , M S V O
      not: semakin menghargai > menghargai semakin @word-before-word(semakin,menghargai) / semakin berharga @word-for-this-sense(menghargai,berharga) / semakin paling menghargai @word-not-needed(paling)
    all-the-more.4:
      say: S kesalahan=mistake [ itu=that>DEFINITE ] | C semakin=all-the-more@all-the-more-with(semakin) ironis=ironic | L2 karena=because | V2 muncul=appear | P2 dalam=in:dalam [ sebuah=INDEFINITE ] buku=book tentang=about ketepatan=accuracy .
      also:
        - L2 V2 P2 , S C
        - L2 V2 P2 , C S
    all-the-more.5:
      say: S kita=we:kita+INCLUSIVE | M semakin=all-the-more@all-the-more-with(semakin) | V membutuhkan=need:membutuhkan | O perpustakaan=library ini=this | L2 karena=because | V2 tidak=not ada=exist | S2 yang=NOMINALIZER lain=other | P2 di=in sekitar=vicinity [ sini=here ] .
      also:
        - S M V O L2 P2 V2 S2
        - L2 (P2 V2-S2) , S M V O
        - karena tidak ada perpustakaan lain di sekitar sini, kita semakin membutuhkan yang ini.
        - karena di sekitar sini tidak ada perpustakaan lain, kita semakin membutuhkan yang ini.
        - kita semakin membutuhkan yang ini karena tidak ada perpustakaan lain di sekitar sini.
      not: kita semakin membutuhkan > kita membutuhkan semakin @word-before-word(semakin,membutuhkan) / kami semakin membutuhkan @inclusive-we(kita,kami) / kita semakin paling membutuhkan @word-not-needed(paling)
    story.1:
      say: T sepuluh=ten tahun=year | L2 setelah=after | V2 tiba=arrive | P2 di=in kota=town itu=that>DEFINITE , | S Mia=mia | V mengundang=invite | O semua=all temannya=friend+her | M untuk=for makan_malam=dinner .
    story.2:
      say: S saya=i | X memang=admittedly | T sering=often | V membuat=make>CAUSATIVE | O Anda=you-plural:Anda+POLITE semua=all | Vb menunggu=wait , | L2 tetapi=but | T2 malam_ini=tonight | S2 sayalah=i+FOCUS yang=RELATIVE | T2b pertama=first | V2 tiba=arrive .
      clauses: 2=main
    story.3:
      say: S persahabatan=friendship Anda=you:Anda+POLITE>your semua=all | C semakin=all-the-more berharga=precious | L2 karena=because | S2 saya=i | V2 datang=come | P2 ke_sini=here:ke_sini | M2 sebagai=as orang_asing=stranger .
    story.4:
      say: M dengan=with>by kesepakatan=agreement:kesepakatan tak_terucap=tacit , | S tak_seorang_pun=nobody | V menyebutkan=mention | L2 bahwa=that-clause | S2 Leo=leo | V2 telah=PERFECT menyetel=set-clock | O2 jam_tangan=watch-noun Mia=mia>her | M2 satu=one jam=hour lebih=more cepat=quickly:cepat>ahead .
      clauses: 2=O
    story.5:
      say: S Anda=you:Anda+POLITE | X mungkin=may | Xb tidak=not selalu=always | C tepat_waktu=punctual , | Xc Mia=mia sayang=dear , | L2 tetapi=but | S2 Anda=you:Anda+POLITE | T2 selalu=always | C2 layak=worth dinanti=wait:menanti+PASSIVE>wait-noun .
      clauses: 2=main
  questions:
    - Apa yang dirayakan Mia? | Sepuluh tahun tinggal di kota itu. | Ulang tahunnya. | Studio barunya.
    - Mengapa dia tiba paling awal? | Leo mengubah waktu di jam tangannya. | Dia naik taksi. | Yang lain tersesat.
