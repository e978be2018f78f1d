understatement:
  title: Berkias
  patterns:
    double-negative:
      name: Mengiakan dengan menafikan lawannya
      shape:
        - S bukan tidak V
        - S tidak mustahil
      notes: double-negative negation-with(bukan)
    dry-irony:
      name: Menyindir secara bersahaja
      shape:
        - S bukanlah C
        - S jauh sekali daripada C
      notes: understatement-with(bukanlah)
  sentences:
    double-negative.1:
      say: X@negation-before-denied bukanlah=not:bukan@double-negative | C [ perkara=matter ] luar_biasa=unusual | L2 jika=if | S2 harga=price | V2 turun_naik=fluctuate | T2 pada=at:pada musim=time:musim ini=this .
      also:
        - X C L2 (T2 S2) V2
        - harga turun naik pada musim ini bukanlah perkara luar biasa.
        - T2 , X C L2 S2 V2
        - pada musim ini, harga turun naik bukanlah perkara luar biasa.
        - turun naik harga pada musim ini bukanlah perkara luar biasa.
    double-negative.2:
      say: S cadangan=proposal cik=your:cik+POLITE | X bukan=not:bukan@double-negative | V tidak=not>without mempunyai=have | O kelebihan=merit , | L2 tetapi=but | S2 [ ia=it ] | V2 memerlukan=need | O2 bajet=budget [ yang=LINKER ] lebih=more realistik=realistic .
      clauses: 2=main
      not: bukan tidak > tidak bukan @word-before-word(bukan,tidak) / jangan tidak / tanpa tidak @negation-with(bukan)
    double-negative.3:
      say: S perdamaian=reconciliation [ antara=between ] kedua-dua=both>two keluarga=family [ itu=DEFINITE ] | X tidak=not@double-negative | C mustahil=impossible , | T sekarang=now pun=even .
      also:
        - (T S) X C
        - S T X C
    double-negative.4:
      say: S saya=i | V tidak=not boleh=can mengatakan=say:mengatakan | L2 [ bahawa=that-clause ] | S2 saya=i | V2 tidak=not>none@double-negative rindu=nostalgia:rindu | O2 [ akan=about:akan ] zaman=times-period:zaman>year pelajar=student [ saya=my ] .
      clauses: 2=O
      not: tidak rindu > rindu tidak @negation-before-verb / tidak ialah rindu @word-not-needed(ialah) / jangan rindu @negation-with(tidak)
    double-negative.5:
      say: S kami=we | X bukan=not:bukan@double-negative | V tidak=not>unaware sedar=realize>unaware | O [ akan=of:akan ] risiko=risk perjalanan=journey yang=LINKER begitu=so-degree>such sukar=arduous .
      also: X S V O
      not: bukan tidak > tidak bukan @word-before-word(bukan,tidak) / jangan tidak / tanpa tidak @negation-with(bukan)
    dry-irony.1:
      say: S kehilangan=lose tiga=three [ kaki=CLASSIFIER ] payung=umbrella dalam=in seminggu=one+week | X bukanlah=hardly-ironic@understatement-with(bukanlah) | C bukti=proof ingatan=memory yang=LINKER tidak_pernah_silap=infallible .
      not: bukanlah > tidaklah @word-for-this-sense(bukanlah,tidaklah) / janganlah / tanpa @negation-with(bukanlah)
    dry-irony.2:
      say: S hotel=hotel kami=our [ di=at ] antara=between lapangan_terbang=airport dengan=with>and lebuh_raya=highway | X jauh_sekali_daripada=anything-but:jauh_sekali_daripada@understatement-with(jauh_sekali_daripada) | C tenteram=tranquil .
      also: hotel kami di antara lebuh raya dengan lapangan terbang jauh sekali daripada tenteram.
    dry-irony.3:
      say: M berdasarkan=judging-by mesej=message awak=your , | S menulis=write ringkas=brevity:ringkas | X bukanlah=not:bukan+EMPHASIS@understatement-with(bukanlah) | C kelebihan=strong-point utama=main>great-degree awak=your .
      also:
        - S X C , M
        - M , C X S
      not: bukanlah > tidaklah @word-for-this-sense(bukanlah,tidaklah) / janganlah / tanpalah @negation-with(bukanlah)
    dry-irony.4:
      say: S dua=two [ batang=CLASSIFIER ] lobak_merah=carrot dan=and [ sebiji=INDEFINITE+CLASSIFIER ] kentang=potato sejuk=cold | X bukanlah=hardly-ironic@understatement-with(bukanlah) | C makan_malam=dinner [ yang=LINKER ] mewah=opulent .
      also:
        - sebiji kentang sejuk dan dua batang lobak merah bukanlah makan malam yang mewah.
        - dua batang lobak merah dan sebiji kentang yang sejuk bukanlah makan malam mewah.
      not: bukanlah > tidaklah @word-for-this-sense(bukanlah,tidaklah) / janganlah / tidak ialah @negation-with(bukanlah)
    dry-irony.5:
      say: S penjelasannya=explanation+her yang=LINKER penuh=full [ dengan=with ] istilah=jargon teknikal=technical | X jauh_sekali_daripada=anything-but:jauh_sekali_daripada@understatement-with(jauh_sekali_daripada) | V membantu=helpful | O orang_baharu=beginner .
      also: penjelasannya, penuh dengan istilah teknikal, jauh sekali daripada membantu orang baharu.
    story.1:
      say: L2 setelah=after:setelah | T2 berjam-jam=hour+PLURAL | V2 bersusah_payah=painstaking , | S Omar=omar | V menghidangkan=serve | O kek=cake hari_jadi=birthday yang=LINKER hitam=black legam=completely:legam | R kepada=to:kepada Sara=sara .
    story.2:
      say: S ini=this>it | X bukanlah=hardly-ironic | C karya_agung=masterpiece , | L2 tetapi=but | S2 bahagian_tengahnya=middle+its | X2 bukan=not:bukan | V2 tiada=none>without | O2 rasa=flavor | M2 langsung=entirely:langsung .
      clauses: 2=main
    story.3:
      say: M dengan=with berang=indignant , | S Omar=omar | V cuba=try memotong=cut | O sehiris=one+slice:hiris , | L2 lalu=and:lalu | S2 pisaunya=knife+DEFINITE | V2 patah=break-intransitive .
      clauses: 2=main
    story.4:
      say: T kemudian=then | S Tom=tom | V tiba=arrive | M dengan=with sebiji=INDEFINITE+CLASSIFIER kek=cake sempurna=impeccable | S2 yang=RELATIVE | V2 telah=PAST dipesan=order+PASSIVE | M2 oleh=by Sara=sara | T2 seminggu=one+week lebih_awal=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T selepas=after sepuluh=ten tahun=year berkahwin=married>marriage , | X@aside-after-phrase sayang=dear , | S malapetaka=calamity ini=this | Xb bukanlah=not:bukan | C tidak_dijangka=unexpected sama_sekali=wholly .
  questions:
    - Apakah yang berlaku apabila Omar cuba memotong kek? | Pisau patah. | Pinggan jatuh. | Jarinya luka.
    - Mengapakah Tom membawa kek? | Sara telah memesannya. | Omar meminta bantuan. | Kek itu lebihan di restoran.

speeches:
  title: Ucapan
  patterns:
    rhetorical-question:
      name: Soalan yang tidak memerlukan jawapan
      shape:
        - siapakah yang tidak pernah V ?
        - apalah gunanya S ?
      notes: rhetorical-question
    balanced-opposites:
      name: Mengimbangi dua perkara yang bertentangan
      shape:
        - S V T , tetapi V T
        - bukan untuk V , tetapi untuk V
      notes: parallel-halves contrast-with(tetapi)
  sentences:
    rhetorical-question.1:
      say: S siapakah=who+QUESTION@rhetorical-question antara=among kita=we:kita yang=FOCUS | T tidak_pernah=never | V tewas=succumb | R@receiver-after-verb kepada=to:kepada godaan=temptation | Vb [ untuk=for ] menangguhkan=postpone | O@object-after-verb tugas=task [ yang=LINKER ] sukar=difficult ?
      also: antara kita, siapakah yang tidak pernah tewas kepada godaan untuk menangguhkan tugas yang sukar?
      not: siapakah > apakah @word-for-this-sense(siapakah,apakah) / bilakah @word-for-this-sense(siapakah,bilakah) / siapakah adakah @word-not-needed(adakah)
    rhetorical-question.2:
      say: C apakah=what+QUESTION@rhetorical-question | S pandangan=opinion:pandangan>think generasi_akan_datang=posterity terhadap=about:terhadap kita=we:kita | L2 jika=if | S2 kita=we:kita | V2 menyia-nyiakan=squander | O2 segala=everything:segala | S3 yang=RELATIVE | E3 kita=we:kita | V3 warisi=inherit+OBJECT_VOICE ?
      clauses: 3=in-O2
      also: L2 S2 V2 O2 S3 E3 V3 , C S
      not: warisi > mewarisi / pewarisan / pewaris @form-needed(STEM)
    rhetorical-question.3:
      say: C apalah=what+EMPHASIS@rhetorical-question gunanya=use-benefit | S bakat=talent [ yang=LINKER ] besar=great-degree | M tanpa=without kegigihan=tenacity [ untuk=for ] menyiapkan=finish kerja=work-noun ?
      also:
        - M , C S
        - S M , C
      not: gunanya > menggunakan / digunakan / pengguna @fixed-expression(apalah_gunanya)
    rhetorical-question.4:
      say: M bagaimana=how@rhetorical-question mungkin=possible>can | S saya=i | V membiarkan=condone | O tingkah_laku=behavior [ yang=LINKER ] tidak_berhati_perut=callous sedemikian=such | L2 dan=and | X2 masih=still>nevertheless | V2@verb-before-object menggelar=call-name | O2 diri=self [ saya=my ] | C2 doktor=doctor ?
      clauses: 2=main
      also:
        - bagaimana saya mungkin membiarkan tingkah laku yang tidak berhati perut sedemikian dan masih menggelar diri saya doktor?
        - bagaimana mungkin saya membiarkan tingkah laku yang sedemikian tidak berhati perut dan masih menggelar diri saya doktor?
    rhetorical-question.5:
      say: X [ adakah=QUESTION@rhetorical-question ] | S anda=you-plural:anda | M benar-benar=really | V percaya=believe | L2 [ bahawa=that-clause ] | S2 air=water bersih=clean | V2 hanyalah=only+be | C2 komoditi=commodity seperti=like-similar yang=NOMINALIZER lain=other ?
      clauses: 2=O
      also:
        - adakah anda benar-benar percaya bahawa air bersih hanyalah seperti komoditi yang lain?
        - adakah anda benar-benar percaya bahawa air bersih hanyalah seperti komoditi lain?
    balanced-opposites.1:
      say: S kepercayaan=trust-noun | V dibina=build+PASSIVE | T [ selama=for-duration ] bertahun-tahun=many+year , | L2 tetapi=but@parallel-halves | V2 hilang=lose:hilang | T2 dalam=in beberapa=a-few saat=second-time .
      clauses: 2=main
      also: S (T V) , L2 (V2 T2)
      not: tetapi > kecuali / bahawa / daripada @contrast-with(tetapi)
    balanced-opposites.2:
      say: S kemasyhuran=fame [ itu=TOPIC ] | C riuh=loud:riuh dan=and sementara=ephemeral , | L2 manakala=whereas@parallel-halves | S2 persahabatan=friendship sejati=genuine [ itu=TOPIC ] | C2 tenang=quiet dan=and berkekalan=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - kemasyhuran itu sementara dan riuh, manakala persahabatan sejati itu berkekalan dan tenang.
      not: manakala > manakah / sambil / daripada @whereas-with(manakala)
    balanced-opposites.3:
      say: S kita=we:kita | V datang=come | L2 bukan=not:bukan@parallel-halves untuk=for>so-that | V2 meratapi=lament | O2 masa_lalu=past-noun , | L3 tetapi=but-rather:tetapi [ untuk=for>so-that ] | V3 bersedia=prepare:bersedia | M3 menghadapi=for:menghadapi masa_depan=future .
      clauses: 3=beside-2
      also:
        - kita bukan datang untuk meratapi masa lalu, tetapi untuk bersedia menghadapi masa depan.
        - kita datang untuk bersedia menghadapi masa depan, bukan untuk meratapi masa lalu.
      not: tetapi > atau / bahawa / daripada @fixed-pair(bukan,tetapi)
    balanced-opposites.4:
      say: M dalam=in kesendirian=solitude | S saya=i | V belajar=learn memahami=understand:memahami | O diri=self , | L2 [ dan=and ] | M2 dalam=in@parallel-halves pergaulan=companionship | S2 [ saya=i ] | V2 belajar=learn memahami=understand:memahami | O2 orang=people lain=other .
      clauses: 2=main
      also:
        - (M S-V-O) , L2 (M2 S2-V2-O2)
        - dalam kesendirian saya belajar memahami diri saya, dan dalam pergaulan belajar memahami orang lain.
    balanced-opposites.5:
      say: M dengan=with setiap=every kawan=friend baharu=new , | S kesedihan=sorrow kita=our:kita | V berkurang=diminish | L2 dan=and@parallel-halves | S2 kegembiraan=joy [ kita=our:kita ] | V2 berganda=multiply .
      clauses: 2=main
      also:
        - S V L2 S2 V2 M
        - M , S2 V2 L2 S V
        - S2 V2 L2 S V M
    story.1:
      say: S pihak_bandaran=town:pihak_bandaran | V bercadang=plan-verb merobohkan=demolish | O jambatan=bridge lama=old yang=LINKER terbiar=derelict itu=DEFINITE , | L2 jadi=so | S2 Encik_Silva=mr-silva | V2 bangun=stand-up | V2b untuk=for>so-that berucap=speak:berucap .
      clauses: 2=main
    story.2:
      say: S siapakah=who>which antara=among anda=you-plural:anda yang=FOCUS | V tidak=not belajar=learn memancing=fish-verb | P dari=from jambatan=bridge itu=that | T semasa=while kecil=small>child ?
    story.3:
      say: S ia=it | V menyokong=support | O kita=we:kita | T pada=in:pada zaman_muda=youth kita=our:kita , | L2 dan=and | S2 kita=we:kita | V2 mesti=must menyokongnya=support+it | T2 pada=in:pada usia_tuanya=old-age+its .
      clauses: 2=main
    story.4:
      say: T selepas=after tepukan=applause gemuruh=resounding , | S seseorang=someone | V bertanya=ask | T2 berapa_lama=how-long | S2 masa=time | V2 yang=LINKER diperlukan=need+PASSIVE>take-time | V2b untuk=for merancang=plan-verb:merancang | O2 pembaikannya=repair-noun+its .
      clauses: 2=O
    story.5:
      say: P dari=from dalam=in begnya=bag+his , | S Encik_Silva=mr-silva | V mengeluarkan=take-out>take | O lukisan_teknikal=technical-drawing terperinci=detailed>meticulous | S2 yang=RELATIVE | V2 telah=PAST disiapkannya=finish+PASSIVE+he | T2 dua_puluh=twenty tahun=year sebelumnya=earlier:sebelumnya .
      clauses: 2=in-O
  questions:
    - Encik Silva mengingatkan pendengarnya tentang apa? | Belajar memancing. | Berjalan ke sekolah. | Banjir besar.
    - Apakah yang ada di dalam begnya? | Lukisan untuk pembaikan. | Gambar isterinya. | Batu dari jambatan.

contracts:
  title: Kontrak
  patterns:
    rights-and-duties:
      name: Menyatakan hak dan kewajipan
      shape:
        - S berhak V O
        - S wajib V O
        - S hendaklah V O
      notes: formal-right-with(berhak) formal-duty-with(wajib) formal-duty-with(hendaklah)
    remote-condition:
      name: Bersedia untuk kemungkinan yang tipis
      shape:
        - sekiranya S V , S akan V
        - andai kata S V , S akan V
      notes: remote-condition-with(sekiranya) remote-condition-with(andai_kata)
  sentences:
    rights-and-duties.1:
      say: S penyewa=tenant | V berhak=entitled@formal-right-with(berhak) | Vb [ untuk=LINKER ] menggunakan=use | O taman=garden [ itu=DEFINITE ] | L2 dan=and | V2 wajib=obliged@formal-duty-with(wajib) | V2b menyelenggaranya=maintain+it .
      clauses: 2=main
      also:
        - penyewa itu berhak untuk menggunakan taman dan wajib menyelenggaranya.
        - penyewa berhak menggunakan taman itu dan wajib untuk menyelenggaranya.
      not: berhak > hak / betul / kanan @formal-right-with(berhak)
    rights-and-duties.2:
      say: S semua=all pekerja=employee | V dikehendaki=require+PASSIVE@formal-duty-with(dikehendaki) | Vb mematuhi=adhere | O peraturan=rule keselamatan=safety makmal=laboratory yang=LINKER ketat=stringent .
      not: dikehendaki > menghendaki / kehendak @form-needed(PASSIVE) / ialah dikehendaki @word-not-needed(ialah)
    rights-and-duties.3:
      say: S kontrak=contract [ itu=DEFINITE ] | V menetapkan=stipulate | L2 [ bahawa=that-clause ] | S2 kami=we | V2 hendaklah=must:hendaklah@formal-duty-with(hendaklah) membayar=pay | O2 setiap=every invois=invoice | T2 dalam_masa=within tiga_puluh=thirty hari=day .
      clauses: 2=O
      also: S V L2 T2 S2 V2 O2
    rights-and-duties.4:
      say: M sebagai=as benefisiari=beneficiary tunggal=sole , | S puan=you:puan+POLITE | V berhak=entitled>right-entitlement@formal-right-with(berhak) | Vb [ untuk=LINKER ] menerima=accept atau=or menolak=refuse:menolak | O harta_pusaka=inheritance [ itu=DEFINITE ] .
      also:
        - S , M , V Vb O
        - S V Vb O M
        - sebagai benefisiari tunggal, puan berhak untuk menolak atau menerima harta pusaka itu.
        - puan, sebagai benefisiari tunggal, berhak untuk menolak atau menerima harta pusaka itu.
      not: berhak > hak / betul / kanan @formal-right-with(berhak)
    rights-and-duties.5:
      say: S setiap=every peserta=participant | V berhak=entitled>right-entitlement@formal-right-with(berhak) | O atas=on kerahsiaan_identiti=anonymity , | S2 yang=RELATIVE | V2 wajib=obliged>duty dilindungi=protect+PASSIVE | M2 [ oleh=by ] [ para=PLURAL ] penyelidik=researcher .
      clauses: 2=in-O
    remote-condition.1:
      say: L2 sekiranya=if:sekiranya@remote-condition-with(sekiranya) | S2 mana-mana=any:mana-mana pihak=party-contract | V2 gagal=fail-to memenuhi=fulfill | O2 kewajipan=obligation kontraknya=contractual+its , | S perjanjian=agreement [ ini=this ] | V akan=FUTURE tamat=end-verb | T serta-merta=immediately:serta-merta .
      also:
        - S (V T) L2 S2 V2 O2
        - L2 S2 V2 O2 , S T V
        - sekiranya mana-mana pihak gagal memenuhi kewajipan kontraknya, perjanjian ini akan serta-merta tamat.
        - perjanjian ini akan serta-merta tamat sekiranya mana-mana pihak gagal memenuhi kewajipan kontraknya.
      not: sekiranya > kira-kira / perkiraan / patut @remote-condition-with(sekiranya)
    remote-condition.2:
      say: L2 sekiranya=if:sekiranya@remote-condition-with(sekiranya) | S2 tuan=you:tuan+POLITE | V2 gagal=fail-to membayar_balik=repay | O2 pinjaman=loan | T2 tepat_pada_masanya=on-time , | S faedah=interest-money tambahan=additional | V akan=FUTURE terakru=accrue .
      also: S V L2 S2 V2 O2 T2
      not: sekiranya > kira-kira / sama_ada / patut @remote-condition-with(sekiranya)
    remote-condition.3:
      say: L2 andai_kata=if:andai_kata>unlikely+case@remote-condition-with(andai_kata) | V2@verb-before-new-subject berlaku=happen | S2 pertikaian=dispute , | S [ seorang=INDEFINITE+CLASSIFIER ] pakar=expert bebas=independent | V akan=FUTURE menjadi_pengantara=mediate .
      also:
        - L2 S2 V2 , S V
        - S V L2 (V2 S2)
    remote-condition.4:
      say: L2 sekiranya=if:sekiranya@remote-condition-with(sekiranya) | V2@verb-before-new-subject timbul=arise | S2 [ sebarang=any ] keraguan=doubt-noun | M2 tentang=about ketulenan=authenticity lukisan=painting [ itu=DEFINITE ] , | S kami=we | V akan=FUTURE membayar_balik=refund-verb | O harga=price penuh=full>whole .
      also:
        - L2 S2 (V2 M2) , S V O
        - S V O L2 (V2 S2) M2
        - S V O L2 S2 M2 V2
    remote-condition.5:
      say: L2 seandainya=if:seandainya@remote-condition-with(seandainya) | S2 pembeli=buyer | V2 menarik_diri=withdraw | M2 daripada=from:daripada jualan=sale [ itu=DEFINITE ] , | S mereka=they | V [ akan=FUTURE ] kehilangan=forfeit | O deposit=deposit [ mereka=their ] | M secara_muktamad=irrevocably .
      also:
        - L2 S2 V2 M2 , S M V O
        - pembeli akan kehilangan deposit mereka secara muktamad seandainya mereka menarik diri daripada jualan itu.
        - pembeli akan kehilangan deposit mereka secara muktamad seandainya menarik diri daripada jualan itu.
        - seandainya menarik diri daripada jualan itu, pembeli akan kehilangan deposit mereka secara muktamad.
        - seandainya pembeli itu menarik diri daripada jualan, mereka akan kehilangan deposit mereka secara muktamad.
        - seandainya pembeli menarik diri daripada jualan itu, mereka akan secara muktamad kehilangan deposit mereka.
      not: seandainya > andaian / sama_ada / bahawa @remote-condition-with(seandainya)
    story.1:
      say: L2 sebelum=before | V2 meninggalkan=leave-behind | O2 kucingnya=cat+his | M2 dengan=with Mia=mia , | S Encik_Silva=mr-silva | V menyerahkan=hand-verb | O kontrak=contract yang=LINKER terperinci=detailed | R kepadanya=to:kepada+she .
    story.2:
      say: S kucing=cat ini=this | V berhak=entitled menggunakan=use | O sofa=sofa , | L2 dan=and | S2 Mia=mia>you | V2 wajib=obliged menghidangkan=serve | O2 sarapan=breakfast | T2 pada=at:pada pukul=oclock lima=five .
      clauses: 2=main
    story.3:
      say: L2 sekiranya=if:sekiranya | S2 Mia=mia>you | V2 gagal=fail-to bangun=wake-up , | S kucing=cat ini=this | V akan=FUTURE menyatakan=express | O rasa_tidak_puas_hatinya=grievance+its | M tanpa=without berlengah=delay:berlengah .
    story.4:
      say: S Mia=mia | V mematuhinya=obey+it | M dengan_tekun=diligently , | L2 dan=and | T2 selama=for-duration seminggu=one+week penuh=full>whole | S2 dia=she | T2b tidak_pernah=never | C2 lewat=late .
      clauses: 2=main
    story.5:
      say: L2 apabila=when-link | S2 Encik_Silva=mr-silva | V2 kembali=return , | S para=PLURAL pelanggan=client Mia=mia>her yang=LINKER hairan=astonished | V merayu=beg | L3 agar=so-that:agar | S3 dia=he | V3 melanjutkan=prolong | O3 kontrak=contract itu=DEFINITE .
      clauses: 3=O
  questions:
    - Apakah kewajipan Mia dalam kontrak itu? | Menghidangkan sarapan pada pukul lima. | Menyiram taman. | Menelefon setiap malam.
    - Mengapakah pelanggan mahu kontrak itu diteruskan? | Mia akhirnya menepati masa. | Mia menurunkan harga. | Mereka suka bermain dengan kucing itu.

research:
  title: Penyelidikan
  patterns:
    to-what-extent:
      name: Menyatakan sejauh mana sesuatu itu benar
      shape:
        - S V sejauh mana S V O
        - sejauh manakah S V ?
      notes: extent-with(sejauh_mana) extent-with(setakat)
    denying-an-inference:
      name: Menolak kesimpulan yang terburu-buru
      shape:
        - S tidak bermakna S V
        - S tidak membuktikan bahawa S V
      notes: deny-inference-with(tidak_bermakna)
  sentences:
    to-what-extent.1:
      say: S kajian=study-noun [ itu=DEFINITE ] | V meneliti=examine | M2@opener-first(sejauh_mana) sejauh=extent:sejauh@extent-with(sejauh_mana) mana=which | S2 kekurangan=lack-noun tidur=sleep-noun | V2 menjejaskan=affect | O2 keupayaan=ability kognitif=cognitive .
      clauses: 2=O
      not: sejauh mana > mana sejauh / sejauh siapa / kejauhan mana @fixed-expression(sejauh_mana)
    to-what-extent.2:
      say: S kami=we | V belum=not:belum+yet tahu=know | M2@opener-first(sejauh_mana) sejauh=extent:sejauh@extent-with(sejauh_mana) mana=which | S2 bunyi=noise [ bising=noisy ] | V2 menghalang=hinder | O2 komunikasi=communication [ antara=between ] ikan_paus=whale .
      clauses: 2=O
      also: M2 S2 V2 O2 , S V
      not: sejauh mana > mana sejauh / sejauh siapa / kejauhan mana @fixed-expression(sejauh_mana)
    to-what-extent.3:
      say: S [ sesuatu=INDEFINITE ] hipotesis=hypothesis | X hanya=only | C berguna=useful | L2 setakat=extent:setakat@extent-with(setakat) | S2 [ ia=it ] | V2 dapat=can:dapat diuji=test-verb+PASSIVE .
      also: S C X L2 S2 V2
    to-what-extent.4:
      say: S saya=i | V [ telah=PAST ] memandang_ringan=underestimate | M2@opener-first(sejauh_mana) sejauh=extent:sejauh>degree@extent-with(sejauh_mana) mana=which | S2 prasangka=preconception [ saya=my ] sendiri=own | V2 boleh=can memesongkan=skew | O2 keputusan=result .
      clauses: 2=O
      also: saya telah memandang ringan sejauh mana prasangka saya boleh memesongkan keputusan.
    to-what-extent.5:
      say: M sejauh=extent:sejauh@extent-with(sejauh_mana) manakah=which+QUESTION | S ketepatan=accuracy ramalan=forecast:ramalan puan=your:puan+POLITE | V bergantung=depend | O pada=on:pada data=data meteorologi=meteorological tempatan=local ?
      not: sejauh manakah > manakah sejauh / sejauh siapakah / kejauhan manakah @fixed-expression(sejauh_manakah)
    denying-an-inference.1:
      say: S korelasi=correlation [ antara=between ] dua=two perkara=thing:perkara | V tidak=not bermakna=mean:bermakna@deny-inference-with(tidak_bermakna) | L2 [ bahawa=that-clause ] | S2 [ yang=NOMINALIZER ] satu=one | V2 menyebabkan=cause | O2 yang=NOMINALIZER lain=other .
      clauses: 2=O
      not: tidak bermakna > tidak makna / jangan bermakna / tanpa bermakna @fixed-expression(tidak_bermakna)
    denying-an-inference.2:
      say: L2 hanya=only kerana=because | S2 [ seorang=INDEFINITE+CLASSIFIER ] profesor=professor terkemuka=eminent | V2 menyokong=support | O2 [ sesuatu=INDEFINITE ] teori=theory , | V tidak=not bermakna=mean:bermakna@deny-inference-with(tidak_bermakna) | S3 teori=theory>it itu=that | C3 betul=correct .
      clauses: 3=O
      not: tidak bermakna > tidak makna / jangan bermakna / tanpa bermakna @fixed-expression(tidak_bermakna)
    denying-an-inference.3:
      say: S perubahan=change-noun [ itu=DEFINITE ] | C hampir=almost tidak_ketara=imperceptible , | L2 tetapi=but | S2 [ itu=that ] | V2 tidak=not bermakna=follow-logically@deny-inference-with(tidak_bermakna) | L3 [ bahawa=that-clause ] | S3 kita=we:kita | V3 boleh=can mengabaikannya=ignore+it .
      clauses: 2=main 3=O2
    denying-an-inference.4:
      say: S penemuan=discovery>find artifak=artifact ini=this di_sini=here | V tidak=not membuktikan=prove@deny-inference-with(tidak_membuktikan) | L2 [ bahawa=that-clause ] | S2 ia=it>they | V2 dibuat=make+PASSIVE | P2 di_sini=here .
      clauses: 2=O
      not: bahawa > apa / untuk / oleh @that-clause-with(bahawa)
    denying-an-inference.5:
      say: S kita=we:kita>one-general | V tidak=not boleh=can menyimpulkan=conclude@deny-inference-with(tidak_boleh_menyimpulkan) | M daripada=from:daripada bukti=evidence yang=LINKER begitu=so-degree>such sedikit=meager | L2 [ bahawa=that-clause ] | S2 bahan_tambahan_makanan=food-additive ini=this | C2 tidak_berbahaya=harmless .
      clauses: 2=O
      also:
        - M , S V L2 S2 C2
        - S V L2 S2 C2 M
    story.1:
      say: S Nina=nina | V sedang=PROGRESSIVE mengukur=measure | M2@opener-first(sejauh_mana) sejauh_mana=extent:sejauh_mana | S2 warna=color | V2 mempengaruhi=influence-verb | O2 tingkah_laku=behavior lebah=bee .
      clauses: 2=O
    story.2:
      say: S keputusannya=result+her | V kelihatan=seem | C jelas=unequivocal | L2 kerana=because | S2 hampir=almost setiap=every lebah=bee | V2 terbang=fly | P2 ke=to bunga=flower biru=blue di_sebelah=next-to pagar=fence Sara=sara .
    story.3:
      say: S hakikat=fact | L2 bahawa=that-clause | S2 lebah=bee>they | V2 berkumpul=gather | P2 di_sana=there | V tidak=not membuktikan=prove | S3 lebah=bee>they | V3 lebih_suka=prefer | O3 warna=color biru=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: X rupa-rupanya=turn-out:rupa-rupanya | S anak_perempuan=daughter Sara=sara yang=LINKER kecil=small | V telah=PAST menghidangkan=serve | O air=water gula=sugar | R kepada=to:kepada lebah=bee itu=DEFINITE | M secara_senyap-senyap=surreptitiously .
    story.5:
      say: S Nina=nina | V menyemak_semula=revise | O metodologinya=methodology+her | L2 dan=and | V2 berterima_kasih=thank | R2 kepada=to:kepada rakan_sekerjanya=colleague+her yang=LINKER termuda=young+SUPERLATIVE | P2 dalam=in artikel=article yang=LINKER diterbitkan=publish+PASSIVE .
      clauses: 2=main
  questions:
    - Mengapakah lebah berkumpul di sebelah pagar? | Seorang kanak-kanak memberikan air gula. | Lebah lebih suka bunga biru. | Tiada angin di situ.
    - Kepada siapakah Nina berterima kasih dalam artikelnya? | Anak Sara. | Profesornya. | Encik Silva.

diplomacy:
  title: Diplomasi
  patterns:
    softened-disagreement:
      name: Membantah dengan lembut
      shape:
        - dengan segala hormatnya , S V
        - barangkali S C , tetapi S V
      notes: soften-with(barangkali) soften-with(kurang) soften-with(agak)
    tactful-refusal:
      name: Menolak dengan berhemah
      shape:
        - walaupun S V , S terpaksa V
        - S dukacita kerana tidak dapat V
      notes: tactful-refusal-with(terpaksa) tactful-refusal-with(dukacita)
  sentences:
    softened-disagreement.1:
      say: X dengan_segala_hormatnya=with-all-due-respect , | S saya=i | V tertanya-tanya=wonder | L2 sama_ada=whether | S2 taktik=tactic ini=this | X2 [ mungkin=may ] | C2 agak=somewhat@soften-with(agak) memakan_diri=counterproductive .
      clauses: 2=O
      also:
        - S , X , V L2 S2 X2 C2
        - X , S V L2 X2 S2 C2
        - S V L2 S2 X2 C2 , X
      not: sama_ada > atau / supaya / siapa @indirect-question-with(sama_ada)
    softened-disagreement.2:
      say: S saya=i | V faham=understand | O kekecewaan=frustration awak=your , | L2 tetapi=but | S2 [ saya=i ] | V2 kurang=less>not@soften-with(kurang) yakin=certain | L3 [ bahawa=that-clause ] | S3 dia=he | V3 bertindak=act | M3 dengan=with>because-of niat_jahat=malice .
      clauses: 2=main 3=O2
      not: kurang yakin > yakin kurang @word-before-word(kurang,yakin) / mengurangkan yakin / berkurangan yakin @soften-with(kurang)
    softened-disagreement.3:
      say: X mungkin=may [ juga=also>quite-possibly ] | S awak=you | C betul=right-person , | L2 tetapi=but | X2@question-particle-first(bukankah) bukankah=not:bukan+QUESTION@soften-with(bukankah) | S2 nada=tone [ yang=LINKER ] lebih=more lembut=conciliatory:lembut | V2 [ akan=FUTURE ] lebih=more membantu=help | O2 [ kita=we:kita ] ?
      clauses: 2=main
      also:
        - S X C , L2 X2 S2 V2 O2
        - mungkin awak betul juga, tetapi bukankah nada yang lebih lembut akan lebih membantu kita?
        - awak mungkin betul juga, tetapi bukankah nada yang lebih lembut akan lebih membantu kita?
    softened-disagreement.4:
      say: S pandangan=opinion:pandangan>see kami=our>we tentang=about perkara=matter ini=this | C agak=somewhat>slightly@soften-with(agak) berbeza=different>differently | L2 kerana=because | S2 keuntungan=profitability | X2 bukan=not:bukan | C2 satu-satunya=sole:satu-satunya pertimbangan=concern kami=our .
      also:
        - L2 S2 X2 C2 , S C
        - pandangan kami agak berbeza tentang perkara ini kerana keuntungan bukan satu-satunya pertimbangan kami.
        - pandangan kami tentang perkara ini agak berbeza kerana keuntungan bukan pertimbangan kami satu-satunya.
    softened-disagreement.5:
      say: X barangkali=perhaps@soften-with(barangkali) | S saya=i | C silap=mistaken , | L2 tetapi=but | S2 angka-angka=figure-number+PLURAL ini=this | X2 nampaknya=seem:nampaknya | V2 tidak=not menyokong=substantiate | O2 dakwaan=claim-noun puan=your:puan+POLITE .
      clauses: 2=main
      also: (X S) C , L2 (X2 S2) V2 O2
      not: nampaknya > menampakkan / ternampak / melihat @seeming-with(nampaknya)
    tactful-refusal.1:
      say: L2 walaupun=although | S2 [ saya=i ] | V2 [ amat=very:amat ] menghargai=appreciate | O2 tawaran=proposition encik=your:encik+POLITE yang=LINKER lumayan=generous:lumayan , | S saya=i | V terpaksa=must:terpaksa@tactful-refusal-with(terpaksa) menolaknya=decline+it .
      also:
        - S V L2 S2 V2 O2
        - walaupun saya amat menghargai tawaran lumayan encik, saya terpaksa menolaknya.
        - walaupun saya menghargai tawaran encik yang amat lumayan, saya terpaksa menolaknya.
      not: terpaksa > memaksa / paksaan / pemaksaan @tactful-refusal-with(terpaksa)
    tactful-refusal.2:
      say: S kami=we | C dukacita=regret:dukacita@tactful-refusal-with(dukacita) | L2 kerana=because>that-clause | S2 [ kami=we ] | V2 tidak=not mampu=able memberi_subsidi=subsidize | R2 kepada=to:kepada festival=festival anda=your:anda | T2 tahun=year ini=this .
      also:
        - S C L2 T2 S2 V2 R2
        - T2 S C L2 S2 V2 R2
        - S C L2 S2 T2 V2 R2
      not: tidak mampu > mampu tidak @negation-before-verb / jangan mampu / tanpa mampu @negation-with(tidak)
    tactful-refusal.3:
      say: S saya=i | C terharu=touched | M dengan=with kepercayaan=trust-noun kalian=your:kalian , | L2 tetapi=but | X2 lebih_baik=prefer:lebih_baik@soften-with(lebih_baik) | S2 saya=i | V2 tidak=not menjadi=become>act | C2 orang_tengah=intermediary .
      clauses: 2=main
      also: S C M , L2 S2 X2 V2 C2
    tactful-refusal.4:
      say: S saya=i | V berbesar_hati=gladly:berbesar_hati | Vb [ untuk=LINKER ] menyunting=edit | O antologi=anthology [ itu=DEFINITE ] , | L2 [ tetapi=but ] | X2 malangnya=unfortunately@tactful-refusal-with(malangnya) | S2 jadual=schedule saya=my | C2 penuh=full .
      clauses: 2=main
      also: S V Vb O , L2 S2 X2 C2
    tactful-refusal.5:
      say: L2 walaupun=although | S2 [ kami=we ] | V2 tidak=not keberatan=averse | V2b [ untuk=LINKER ] bekerjasama=collaborate>collaboration | T2 pada=in:pada masa_depan=future>future-adj , | X malangnya=unfortunately@tactful-refusal-with(malangnya) | S kami=we | V tidak=not dapat=can:dapat menerima=accept | O syarat=terms ini=this .
      also:
        - L2 S2 V2 V2b T2 , S X V O
        - (X S) V O L2 S2 V2 V2b T2
        - X , L2 S2 V2 V2b T2 , S V O
      not: malangnya > kemalangan / secara malang / dengan malang @tactful-refusal-with(malangnya)
    story.1:
      say: S Omar=omar , | S2 yang=RELATIVE | V2 menganggap=consider-regard | O2 dirinya=self | C2 virtuoso=virtuoso gitar=guitar , | V menawarkan_diri=offer:menawarkan_diri | Vb untuk=for bermain=play-music | P di=at restoran=restaurant Tom=tom | T setiap=every malam=evening .
      clauses: 2=in-S
    story.2:
      say: L2 walaupun=although | S2 saya=i | V2 menghargai=value-verb | O2 tawaran=offer-noun awak=your , | S saya=i | V tidak=not sanggup=can:sanggup merampas=deprive | O masa=time>companionship awak=your | M bersama=with:bersama keluarga=family .
    story.3:
      say: S awak=you | C sungguh=very:sungguh bertimbang_rasa=thoughtful , | L2 tetapi=but | X2 barangkali=perhaps | S2 awak=you | V2 agak=somewhat>slightly melebih-lebihkan=overestimate | O2 pengorbanan=sacrifice kami=our .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T akhirnya=finally | V mengaku=confess | L2 bahawa=that-clause | S2 lagu-lagu=song+PLURAL sayu=melancholy Omar=omar | T2 pernah=ever>once | V2 membuat=make | O2 dua=two orang=CLASSIFIER pelanggan=customer | V2b menangis=cry .
      clauses: 2=O
    story.5:
      say: T kini=now:kini | S Omar=omar | V hanya=only bermain=play-music | Tb pada=at:pada waktu_tutup=closing-time , | L2 dan=and | S2 tetamu=guest | V2 bersurai=disperse | T2 dalam_masa=within beberapa=a-few minit=minute .
      clauses: 2=main
  questions:
    - Mengapakah Tom menolak pada mulanya? | Lagu Omar pernah membuat pelanggan menangis. | Omar meminta terlalu banyak wang. | Restoran terlalu kecil.
    - Bilakah Omar bermain sekarang? | Pada waktu tutup. | Pada waktu makan tengah hari. | Pada hari jadi sahaja.

literature:
  title: Kesusasteraan
  patterns:
    setting-a-scene:
      name: Menggambarkan latar
      shape:
        - P V+lah S
        - P , S V
      notes: place-first verb-before-new-subject literary-form(nan)
    foreshadowing:
      name: Membayangkan apa yang bakal berlaku
      shape:
        - S bakal V O
        - kelak S akan V O
      notes: foreshadow-with(bakal) foreshadow-with(kelak)
  sentences:
    setting-a-scene.1:
      say: S tasik=lake | V berkilauan=shimmer | P dalam=in cahaya_bulan=moonlight , | L2 [ dan=and ] | S2 loceng=bell di_kejauhan=distant:di_kejauhan | V2 bergema=echo-verb | P2 ke=to seluruh=whole>through lembah=valley .
      clauses: 2=main
      also:
        - P , S V , L2 S2 V2 P2
        - tasik berkilauan dalam cahaya bulan, dan di kejauhan loceng bergema ke seluruh lembah.
        - S2 V2 P2 , L2 S V P
      not: ke seluruh lembah > ke lembah seluruh @word-before-noun(seluruh) / kepada seluruh lembah / oleh seluruh lembah @destination-marker(ke)
    setting-a-scene.2:
      say: P di=at hujung=end dusun=orchard | V@verb-before-new-subject berdirilah=stand+EMPHASIS | S [ sebuah=INDEFINITE+CLASSIFIER ] rumah=house [ yang=LINKER ] serba_sederhana=austere dengan=with tangga=staircase kayu=wooden [ yang=LINKER ] goyah=rickety .
      also: S V P
      not: sebuah > seorang / seekor / sehelai @classifier-for-noun(sebuah,rumah)
    setting-a-scene.3:
      say: P di_luar=outside-adv | S angin_kencang=gale | V bertiup=blow , | L2 sementara=while:sementara | P2 di_dalam=inside-adv | S2 [ para=PLURAL ] pengembara=traveler | V2 berkerumun=huddle | P2b di_sekeliling=around:di_sekeliling lilin=candle [ yang=LINKER ] berkelip-kelip=flicker .
      clauses: 2=main
      also:
        - (P (S V) / S (V P)) , L2 (P2 S2 V2 / S2 (P2 V2)) P2b
        - sementara di luar angin kencang bertiup, di dalam para pengembara berkerumun di sekeliling lilin yang berkelip-kelip.
        - sementara angin kencang bertiup di luar, di dalam para pengembara berkerumun di sekeliling lilin yang berkelip-kelip.
    setting-a-scene.4:
      say: P tinggi=high di_atas=over kota=town:kota yang=LINKER lena=sleep:lena@literary-form(lena) , | S [ seekor=INDEFINITE+CLASSIFIER ] burung_hantu=owl | V bertenggek=perch | M bersendirian=solitary | Pb di=at balkoni=balcony besi=iron berukir=ornate .
      also:
        - P , S M V Pb
        - S (V M) Pb , P
        - P , V S M Pb
        - P , S V Pb M
      not: seekor > seorang / sebuah / sehelai @classifier-for-noun(seekor,burung_hantu)
    setting-a-scene.5:
      say: S air_pasang=tide | V [ kian=more:kian@literary-form(kian) ] surut=ebb , | L2 dan=and | S2 pelabuhan=harbor [ yang=LINKER ] lengang=empty:lengang [ itu=DEFINITE ] | V2 berbau=smell | C2 garam=salt .
      clauses: 2=main
      also:
        - S2 V2 C2 , L2 S V
        - air pasang itu kian surut, dan pelabuhan yang lengang berbau garam.
    foreshadowing.1:
      say: S dia=she | M sedikit_pun=a-little+even | V tidak=not menyangka=expect:menyangka>know | L2 [ bahawa=that-clause ] | S2 perkara_remeh=trifle ini=this | V2 bakal=FUTURE@foreshadow-with(bakal) mengubah=change | O2 haluan=course-direction hidupnya=life+her .
      clauses: 2=O
      also:
        - (M S V / S V M) L2 S2 V2 O2
        - dia tidak sedikit pun menyangka bahawa perkara remeh ini bakal mengubah haluan hidupnya.
        - tidak sedikit pun dia menyangka bahawa perkara remeh ini bakal mengubah haluan hidupnya.
      not: bakal mengubah > mengubah bakal @marker-before-verb(bakal) / bakal berubah @transitive-pair(berubah,mengubah) / bakal ke mengubah @word-not-needed(ke)
    foreshadowing.2:
      say: T bertahun-tahun=year+PLURAL kemudian=later , | S dia=he | V akan=FUTURE@foreshadow-with(akan) mengenang=remember:mengenang | O senyuman=smile-noun wanita=woman>her itu=that yang=LINKER penuh_rahsia=inscrutable | L2 dan=and | T2 akhirnya=finally | V2 memahami=understand:memahami | O2 maknanya=meaning+its .
      clauses: 2=main
      also:
        - S V O T L2 T2 V2 O2
        - bertahun-tahun kemudian, dia akan mengenang senyuman penuh rahsia wanita itu dan akhirnya memahami maknanya.
        - bertahun-tahun kemudian, dia akan mengenang senyuman wanita yang penuh rahsia itu dan akhirnya memahami maknanya.
        - T , S V O L2 V2 O2 T2
    foreshadowing.3:
      say: T ketika_itu=at-that-time | S tiada_sesiapa=nobody antara=among kami=we | V mengesyaki=suspect | L2 [ bahawa=that-clause ] | S2 hujan=rain renyai=gentle:renyai [ itu=DEFINITE ] | V2 menandakan=herald@foreshadow-with(menandakan) | O2 banjir=flood [ terbesar=big+SUPERLATIVE ] abad=century [ itu=that ] .
      clauses: 2=O
      also: S (T V) L2 S2 V2 O2
    foreshadowing.4:
      say: S itu=that>it | V bakal=FUTURE@foreshadow-with(bakal) menjadi=become>be | C musim_panas=summer terakhir=last mereka=their bersama=together | T sebelum=before perpecahan=rift [ antara=between ] keluarga=family mereka=their .
      also:
        - T , S V C
        - itu bakal menjadi musim panas terakhir mereka sebelum perpecahan antara keluarga mereka.
      not: bakal menjadi > bakal terjadi / bakal ialah @become-with(menjadi) / bakal ke menjadi @word-not-needed(ke)
    foreshadowing.5:
      say: S masa=time | T kelak=eventually:kelak@foreshadow-with(kelak) | V [ akan=FUTURE ] membuktikan_kebenaran=vindicate | O [ kata-kata=remark ] saya=i , | L2 tetapi=but | T2 malam=evening itu=that | S2 amaran=warning saya=my | V2 disambut=receive:menyambut+PASSIVE | M2 dengan=with ejekan=derision .
      clauses: 2=main
      also: ((T S) V O / S V O T) , L2 ((T2 S2) V2 M2 / S2 V2 M2 T2)
      not: disambut > menyambut / sambutan / penyambut @form-needed(PASSIVE)
    story.1:
      say: S kabus=fog | V menyelubungi=lie:menyelubungi+over | O sungai=river , | L2 dan=and | S2 satu=one susuk_tubuh=figure-person yang=LINKER sugul=forlorn | V2 duduk=sit menunggu=wait | O2 bas=bus terakhir=last .
      clauses: 2=main
    story.2:
      say: S itulah=that>it | C Leo=leo , | V2 termenung=brood memikirkan=think:memikirkan>about | O2 novel=novel | S3 yang=RELATIVE | V3 sudah=already ditolak=reject+PASSIVE | M3 oleh=by sembilan=nine penerbit=publisher .
      clauses: 3=in-O2
    story.3:
      say: S dia=he | V meninggalkan=leave-behind | O manuskrip=manuscript itu=DEFINITE | P di_atas=on:di_atas bangku=bench , | L2 tanpa=without>not | V2 mengetahui=know:mengetahui | L3 bahawa=that-clause | S3 ia=it | V3 bakal=FUTURE kembali=return | T3 dalam_masa=within seminggu=one+week .
      clauses: 3=O2
    story.4:
      say: S pemandu=driver bas=bus | V menemuinya=find+it , | V2 membacanya=read+it | T2 semalaman=overnight | L3 lalu=and:lalu | V3 menyerahkannya=hand-verb+it | R3 kepada=to:kepada anak_perempuannya=daughter+his , seorang=INDEFINITE+CLASSIFIER editor=editor .
      clauses: 2=main 3=main
    story.5:
      say: S manuskrip=manuscript>it itu=that | V kembali=return | M bersama=with:bersama kontrak=contract dan=and nota=note daripada=from:daripada pemandu=driver itu=DEFINITE , | S2 yang=RELATIVE | V2 menuntut=demand | O2 sambungannya=sequel+its .
      clauses: 2=in-M
  questions:
    - Di manakah Leo meninggalkan manuskripnya? | Di atas bangku. | Di dalam bas. | Di perpustakaan.
    - Siapakah editor itu? | Anak pemandu. | Isteri pemandu. | Kawan Mia.

layers:
  title: Lapisan
  patterns:
    nested-clauses:
      name: Memasukkan satu idea ke dalam idea lain
      shape:
        - S V bahawa S yang V O V O
      notes: nested-clauses that-clause-with(bahawa) relative-with(yang)
    the-aside:
      name: Menyelitkan ulasan sampingan
      shape:
        - S , … , V O
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S saya=i | V mengesyaki=suspect | L2 [ bahawa=that-clause ] | S2 lelaki=man | S3 yang=RELATIVE@nested-clauses | V3 menjual=sell | O3 jam=clock antik=antique ini=this | R3 kepada=to:kepada kita=we:kita | V2 [ telah=PAST ] mereka-reka=fabricate | O2 seluruh=whole cerita=story asal_usulnya=origin+its .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 S3 V3 R3 O3 V2 O2
      not: yang > siapa / mana / apa @relative-with(yang)
    nested-clauses.2:
      say: S kurator=curator [ itu=DEFINITE ] | V mengakui=admit | L2 [ bahawa=that-clause ] | S2 pasu=vase | S3 yang=RELATIVE@nested-clauses | V3 dibeli=buy+PASSIVE | M3 [ oleh=by ] muzium=museum [ itu=DEFINITE ] | V2 [ ialah=be ] | C2 tiruan=copy-imitation .
      clauses: 2=O 3=in-S2
      not: dibeli > membeli / pembeli / pembelian @form-needed(PASSIVE)
    nested-clauses.3:
      say: X [ adakah=QUESTION ] | S awak=you | V tahu=know | L2 sama_ada=whether | S2 [ para=PLURAL ] pemandu=driver | L3 yang=whose-link@nested-clauses | S3 lorinya=truck+their | V3 berlanggar=collide | T3 semalam=yesterday | X2 masih=still | V2 [ berada=be:berada ] | P2 di=at hospital=hospital ?
      clauses: 2=O 3=in-S2
      also:
        - X S V L2 S2 L3 S3 T3 V3 X2 V2 P2
        - awak tahu, adakah para pemandu yang lorinya berlanggar semalam masih berada di hospital?
    nested-clauses.4:
      say: S saya=i | C gembira=glad | L2 [ kerana=because>that-clause ] | S2 bab=chapter | S3 yang=RELATIVE@nested-clauses | V3 dianggap=consider-regard+PASSIVE | C3 tidak_perlu=superfluous | M3 oleh=by editor=editor [ saya=my ] | V2 menjadi=become | C2 kegemaran=favorite pembaca=reader .
      clauses: 3=in-S2
      also:
        - S C L2 S2 S3 V3 M3 C3 V2 C2
        - saya gembira kerana bab yang dianggap editor saya tidak perlu menjadi kegemaran pembaca.
    nested-clauses.5:
      say: S doktor=doctor | V memberi_amaran=warn | L2 [ bahawa=that-clause ] | S2 orang=people | S3 yang=RELATIVE@nested-clauses | V3 kurang=less>little-amount tidur=sleep | C2 lebih=more mudah_terdedah=prone | M2 kepada=to:kepada jangkitan=infection .
      clauses: 2=O 3=in-S2
      not: yang > siapa / mana / apa @relative-with(yang)
    the-aside.1:
      say: S keputusan=decision [ itu=DEFINITE ] , | X@aside-after-phrase harus=must:harus diakui=admit+PASSIVE>say , | V dibuat=make+PASSIVE | M terlalu=too cepat=quickly:cepat | Mb [ dan=and ] tanpa=without [ sebarang=any ] rundingan=consultation .
      also:
        - X , S V M Mb
        - S V M Mb , X
        - keputusan itu, harus diakui, terlalu cepat dibuat dan tanpa sebarang rundingan.
        - harus diakui, keputusan itu terlalu cepat dibuat dan tanpa sebarang rundingan.
      not: diakui > mengakui / pengakuan @form-needed(PASSIVE) / ialah diakui @word-not-needed(ialah)
    the-aside.2:
      say: S abang=older-brother saya=my , | S2 yang=RELATIVE@extra-information | X2 sebenarnya=incidentally:sebenarnya | V2 membenci=abhor | O2 ucapan=speech panjang=long , | V berucap=speak:berucap | T [ selama=for-duration ] hampir=almost dua=two jam=hour .
      clauses: 2=in-S
      not: yang > siapa / bahawa / mana @relative-with(yang)
    the-aside.3:
      say: S jalan=road gunung=mountain [ itu=DEFINITE ] , | X@aside-after-phrase seperti=as:seperti [ yang=LINKER ] mungkin=probably puan=you:puan+POLITE ingat=remember , | C terkenal=notoriously berbahaya=treacherous | T pada=in:pada musim_sejuk=winter .
      also:
        - X , (S-C T)
        - S C T , X
        - jalan gunung itu, seperti yang puan mungkin ingat, terkenal berbahaya pada musim sejuk.
        - seperti yang puan mungkin ingat, jalan gunung itu terkenal berbahaya pada musim sejuk.
        - jalan gunung itu terkenal berbahaya pada musim sejuk, seperti yang puan mungkin ingat.
        - T , S , X , C
        - seperti yang puan mungkin ingat, pada musim sejuk jalan gunung itu terkenal berbahaya.
    the-aside.4:
      say: S kemiripannya=resemblance+her dengan=with ibunya=mother+her , | X@aside-after-phrase [ dan=and ] saya=i tidak=not membesar-besarkannya=exaggerate+it , | C benar-benar=really luar_biasa=uncanny .
      also:
        - S C , X
        - saya tidak membesar-besarkannya, kemiripannya dengan ibunya benar-benar luar biasa.
    the-aside.5:
      say: S kaedah=method kami=our , | X@aside-after-phrase kalaulah=if:kalaulah boleh=can digelar=call-name+PASSIVE kaedah=method , | C agak=rather tidak_teratur=haphazard | T pada_mulanya=at-first .
      also:
        - T S , X , C
        - S , X , T C
        - S (C T) , X
      not: digelar > menggelar / gelaran @form-needed(PASSIVE) / ialah digelar @word-not-needed(ialah)
    story.1:
      say: S Leo=leo | V bimbang=fear-verb | S2 kawan-kawan=friend+PLURAL | S3 yang=RELATIVE | V3 mengilhamkan=inspire | O3 watak-wataknya=character-story+PLURAL+his | V2 akan=FUTURE berkecil_hati=resent | M2 dengan=with gambaran=portrait:gambaran diri=self mereka=their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S novel=novel itu=DEFINITE , | X@aside-after-phrase harus=must:harus diakui=admit+PASSIVE , | V menggambarkan=describe | O semua=all kerenah=idiosyncrasy mereka=their | M secara_terperinci=in-detail .
    story.3:
      say: S Leo=leo | C cemas=consternation:cemas | L2 apabila=when-link | S2 Puan_Novak=ms-novak , model=model-original bagi=for:bagi watak=character-story ratunya=queen+his yang=LINKER angkuh=haughty , | V2 meminta=ask-request | V2b untuk=LINKER berjumpa=meet>see | M2 dengannya=with+he .
    story.4:
      say: S saya=i | V rasa=think:rasa | S2 ratu=queen itu=DEFINITE , | S3 yang=RELATIVE | V3 dikatakan=say:mengatakan+PASSIVE>call-name | C3 cerewet=demanding>difficult | M3 oleh=by semua_orang=everyone , | V2 ialah=be | C2 satu-satunya=sole:satu-satunya watak=character-story encik=your:encik yang=LINKER waras=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T kemudian=then , | M tanpa=without sepatah=one+word:patah teguran=reproach pun=even , | S dia=she | V menyerahkan=hand-verb | O senarai=list empat_puluh=forty kesilapan=mistake ejaan=spelling | R kepada=to:kepada Leo=leo>he .
  questions:
    - Apakah pendapat Puan Novak tentang ratu itu? | Dia waras. | Dia kejam. | Dia membosankan.
    - Dia memberikan apa kepada Leo? | Senarai kesilapan. | Surat daripada peguamnya. | Buku untuk ditandatangani.

near-misses:
  title: Nyaris-nyaris
  patterns:
    deciding-factor:
      name: Menyebut faktor penentu
      shape:
        - kalau bukan kerana … , tentu S V
      notes: were-it-not-with(kalau_bukan_kerana) unreal-result-with(tentu)
    on-the-verge:
      name: Hampir-hampir berlaku
      shape:
        - S di ambang …
        - S hampir V
      notes: on-the-verge-with(di_ambang) nearly-with(hampir-hampir)
  sentences:
    deciding-factor.1:
      say: M kalau=if:kalau bukan=not:bukan kerana=because-of:kerana@were-it-not-with(kalau_bukan_kerana) subsidi=subsidy tahunan=annual , | S teater=theater [ itu=DEFINITE ] | T sudah_lama=long-ago | V ditutup=close+PASSIVE .
      also:
        - M , T S V
        - (S T) V M
        - kalau bukan kerana subsidi tahunan itu, teater sudah lama ditutup.
      not: kerana > untuk / kepada / mengapa @fixed-expression(kalau_bukan_kerana)
    deciding-factor.2:
      say: M kalau=if:kalau bukan=not:bukan kerana=because-of:kerana@were-it-not-with(kalau_bukan_kerana) nasihat=counsel bijak=wise puan=your:puan+POLITE , | X tentu=CONDITIONAL | S saya=i | V sudah=already menandatangani=sign | O kontrak=contract itu=that .
      also:
        - M , S X V O
        - (X S) V O M
        - kalau bukan kerana nasihat bijak puan, sudah tentu saya menandatangani kontrak itu.
        - kalau bukan kerana nasihat bijak puan, saya sudah tentu menandatangani kontrak itu.
        - sudah tentu saya menandatangani kontrak itu kalau bukan kerana nasihat bijak puan.
        - saya sudah tentu menandatangani kontrak itu kalau bukan kerana nasihat bijak puan.
        - kalau bukan kerana nasihat bijak puan, tentu saya menandatangani kontrak itu.
        - M , S V O ~X
        - S V O M ~X
      not: kerana > untuk / kepada / mengapa @fixed-expression(kalau_bukan_kerana)
    deciding-factor.3:
      say: M kalau=if:kalau bukan=not:bukan kerana=because-of:kerana@were-it-not-with(kalau_bukan_kerana) kerja_membosankan=drudgery mencuci=wash pinggan_mangkuk=dishes setiap_hari=daily:setiap_hari , | X [ tentu=CONDITIONAL ] | S pekerjaan=job saya=my | C sempurna=perfect .
      also:
        - M , (S X C / X C S)
        - (X S) C M
    deciding-factor.4:
      say: M tanpa=without@were-it-not-with(tanpa) ketangkasan=agility luar_biasa=remarkable:luar_biasa penjaga_gol=goalkeeper kami=our , | X tentu=CONDITIONAL | S kami=we | V kalah=lose-game | P [ dalam=in ] perlawanan_akhir=final-match .
      also:
        - M , S X V P
        - (X S) V P M
    deciding-factor.5:
      say: M kalau=if:kalau bukan=not:bukan kerana=because-of:kerana@were-it-not-with(kalau_bukan_kerana) sifat_pemalunya=timidity+his , | X tentu=CONDITIONAL | S semua_orang=everyone | V tahu=know | O [ tentang=about ] bakat=aptitude muziknya=music+his .
      also:
        - M , S X V O
        - (X S) V O M
      not: kerana > untuk / kepada / mengapa @fixed-expression(kalau_bukan_kerana)
    on-the-verge.1:
      say: S syarikat=company [ itu=DEFINITE ] | V [ berada=be:berada ] | C di=at ambang=verge@on-the-verge-with(di_ambang) kejatuhan=collapse-noun | L2 apabila=when-link | S2 [ seorang=INDEFINITE+CLASSIFIER ] dermawan=philanthropist | V2 membayar=pay | O2 hutangnya=debt+its .
      also:
        - L2 S2 V2 O2 , S V C
        - apabila syarikat itu berada di ambang kejatuhan, seorang dermawan membayar hutangnya.
      not: di ambang > ambang di / kepada ambang / oleh ambang @fixed-expression(di_ambang)
    on-the-verge.2:
      say: S sungai-sungai=river+PLURAL ini=this | T dahulu=formerly | V dipenuhi=teem | O ikan=fish | S2 yang=RELATIVE | T2 kini=now:kini | V2 [ berada=be:berada ] | C2 di=at ambang=verge@on-the-verge-with(di_ambang) kepupusan=extinction .
      clauses: 2=in-O
      also: T S V O S2 T2 V2 C2
      not: di ambang > ambang di / kepada ambang / oleh ambang @fixed-expression(di_ambang)
    on-the-verge.3:
      say: S saya=i | X hampir-hampir=almost:hampir-hampir>verge@nearly-with(hampir-hampir) | V menegur=rebuke | O pembantu=assistant [ saya=my ] | L2 apabila=when-link | S2 [ saya=i ] | V2 menyedari=notice | O2 kesilapan=mistake [ saya=my ] sendiri=own .
      also:
        - X S V O L2 S2 V2 O2
        - L2 S2 V2 O2 , S X V O
        - saya hampir-hampir menegur pembantu saya apabila saya menyedari kesilapan saya.
    on-the-verge.4:
      say: L2 setelah=after:setelah | T2 bertahun-tahun=year+PLURAL | V2 meneka=speculate>conjecture , | S [ para=PLURAL ] saintis=scientist | X [ sudah=already ] hampir=almost>verge@on-the-verge-with(hampir) | V merungkai=unravel | O misteri=mystery [ itu=DEFINITE ] .
      also:
        - L2 V2 T2 , S X V O
        - S X V O L2 (T2 V2)
        - S , L2 (T2 V2) , X V O
        - setelah bertahun-tahun meneka, para saintis itu sudah hampir merungkai misteri.
    on-the-verge.5:
      say: S dia=she | C begitu=so-degree gembira=elated | M dengan=with berita=news itu=DEFINITE | L2 sehingga=until>that-clause | S2 [ dia=she ] | X2 hampir=almost>verge@nearly-with(hampir) | V2 menangis=cry>tear .
      also: (S C) M L2 (S2 X2) V2
      not: hampir menangis > menangis hampir @adverb-before-verb / menghampiri menangis / berhampiran menangis @nearly-with(hampir)
    story.1:
      say: S Tom=tom | X hampir=almost>verge | V tertidur=fall-asleep | L2 apabila=when-link | S2 anjingnya=dog+his | V2 mula=begin menyalak=bark | M2 tidak_keruan=hysterically .
    story.2:
      say: L2 kerana=because | V2 tidak_dapat=unable menenangkan=calm-verb | O2 haiwan=animal itu=DEFINITE , | S dia=he | V mengikutnya=follow+it | P ke=to restoran=restaurant | M dengan_berat_hati=reluctantly .
    story.3:
      say: P di=at ruang_dapur=kitchen:ruang_dapur , | S sehelai=INDEFINITE+CLASSIFIER tuala=towel yang=LINKER hangus=singe:hangus di_atas=on:di_atas dapur=stove panas=hot | X sudah=already hampir=about-to | V terbakar=catch-fire .
    story.4:
      say: M kalau=if:kalau bukan=not:bukan kerana=because-of:kerana anjingnya=dog+his yang=LINKER gagah_berani=heroic , | X tentu=CONDITIONAL | S Tom=tom | V sudah=already kehilangan=lose | O segalanya=everything .
    story.5:
      say: L namun=however , | S wira=hero-brave itu=DEFINITE | V mengabaikan=ignore | O dapur=stove | L2 dan=and | V2 merenung=gaze | O2 peti_sejuk=refrigerator | M2 dengan_penuh_harapan=wistfully .
      clauses: 2=main
  questions:
    - Apakah yang hampir terbakar? | Tuala. | Langsir. | Menu.
    - Apakah yang sebenarnya menarik minat anjing itu? | Peti sejuk. | Asap. | Kucing di luar.

economy:
  title: Berjimat kata
  patterns:
    leaving-out-repeats:
      name: Menggugurkan yang berulang
      shape:
        - S V O , S pula O
      notes: repeat-left-out whereas-with(pula)
    former-and-latter:
      name: Merujuk kembali mengikut urutan
      shape:
        - yang pertama C dan yang kedua C
        - S dan S masing-masing V O dan O
      notes: former-latter-with(yang_pertama,yang_kedua) respectively-with(masing-masing)
  sentences:
    leaving-out-repeats.1:
      say: S sesetengah=some:sesetengah orang=people | V menemui=find | O kebahagiaan=happiness | P dalam=in kespontanan=spontaneity , | L2 [ dan=and ] | S2 yang=NOMINALIZER lain=other [ pula=CONTRAST@repeat-left-out ] | P2 dalam=in rutin=routine yang=LINKER dirancang=plan-verb:merancang+PASSIVE rapi=carefully:rapi .
      clauses: 2=main
      not: yang lain pula > pula yang lain @word-after-noun(pula) / lain yang pula @word-before-word(yang,lain) / yang lain pula melakukan @word-not-needed(melakukan)
    leaving-out-repeats.2:
      say: S adik_perempuan=younger-sister saya=my | C berbakat=talented>knack | M dalam=in sains=science , | L2 [ dan=and ] | S2 saya=i [ pula=CONTRAST@repeat-left-out ] | M2@manner-after-subject dalam=in masakan=cooking:masakan .
      clauses: 2=main
      not: saya pula > pula saya @word-after-noun(pula) / saya pula melakukan @word-not-needed(melakukan) / saya pula mempunyai @word-not-needed(mempunyai)
    leaving-out-repeats.3:
      say: S pengkritik=critic [ yang=LINKER ] pertama=first | V menyifatkan=call-name:menyifatkan | O novel=novel itu=DEFINITE | C puitis=lyrical , | S2 yang=NOMINALIZER@repeat-left-out kedua=second | C2 sentimental=sentimental , | L3 [ dan=and ] | S3 yang=NOMINALIZER ketiga=third | C3 menjemukan=tedious .
      clauses: 2=main 3=main
      not: yang kedua > yang dua @word-for-this-sense(kedua,dua) / yang berdua @word-for-this-sense(kedua,berdua) / yang saat @word-for-this-sense(kedua,saat)
    leaving-out-repeats.4:
      say: S kami=we | V memperuntukkan=allot | O dua=two jam=hour | R untuk=for pembentangan=presentation | Ob@object-after-verb dan=and@repeat-left-out hanya=only sepuluh=ten minit=minute | Rb untuk=for soalan=question .
      also: kami memperuntukkan dua jam untuk pembentangan dan untuk soalan hanya sepuluh minit.
    leaving-out-repeats.5:
      say: S dia=she | V boleh=can [ sahaja=EMPHASIS ] berpura-pura=feign | C sakit=sick>illness | L2 untuk=for>so-that | V2 mengelakkan=avoid | O2 mesyuarat=meeting [ itu=DEFINITE ] , | L3 tetapi=but | S3 [ dia=she ] | V3 memilih=choose | V3b [ untuk=LINKER ] tidak=not berbuat=do:berbuat demikian=thus:demikian@stand-in-word(demikian) .
      clauses: 3=main
      also:
        - L2 V2 O2 , S V C , L3 S3 V3 V3b
        - dia boleh sahaja berpura-pura sakit untuk mengelakkan mesyuarat itu, tetapi dia tidak memilih untuk berbuat demikian.
    former-and-latter.1:
      say: S saya=i | V ada=have:ada | O [ seekor=INDEFINITE+CLASSIFIER ] kucing=cat dan=and [ seekor=INDEFINITE+CLASSIFIER ] anjing=dog ; | S2 yang_pertama=former-first@former-latter-with(yang_pertama,yang_kedua) | C2 malas=lazy | L3 [ dan=and ] | S3 yang_kedua=latter | C3 cergas=energetic .
      clauses: 2=main 3=main
      not: yang_kedua > yang dua / yang lewat / berdua @former-latter-with(yang_pertama,yang_kedua)
    former-and-latter.2:
      say: S bangunan=building utama=main dan=and bangunan_tambahan=annex | X masing-masing=respectively@respectively-with(masing-masing) | V mempunyai=have | O dua_puluh=twenty dan=and dua_belas=twelve [ buah=CLASSIFIER ] bilik=room .
      not: masing-masing > masing / saling / setiap @respectively-with(masing-masing)
    former-and-latter.3:
      say: L2 jika=if | S2 [ saya=i ] | V2 terpaksa=must:terpaksa memilih=choose | M2 antara=between pujian_kosong=flattery dengan=with>and kritikan=criticism jujur=candid , | S saya=i | V lebih_suka=prefer | O yang_kedua=latter@former-latter-with(yang_pertama,yang_kedua) .
      also: S V O L2 S2 V2 M2
    former-and-latter.4:
      say: S anak_lelaki=son dan=and anak_perempuan=daughter mereka=their | X masing-masing=respectively@respectively-with(masing-masing) | V [ sedang=PROGRESSIVE ] belajar=study | O zoologi=zoology dan=and antropologi=anthropology .
      not: masing-masing > masing / saling / setiap @respectively-with(masing-masing)
    former-and-latter.5:
      say: S kami=we | V [ telah=PAST ] mempertimbangkan=consider | O kayu=wood dan=and [ juga=also>both ] keluli=steel , | L2 tetapi=but | S2 hanya=only yang_kedua=latter@former-latter-with(yang_pertama,yang_kedua) | C2 cukup=sufficiently tahan_lama=durable .
      clauses: 2=main
      also: kami telah mempertimbangkan kayu dan keluli juga, tetapi hanya yang kedua cukup tahan lama.
    story.1:
      say: S Tom=tom dan=and Omar=omar | V menyertai=take-part | O pertandingan=contest memasak=cooking sup=soup , | S2 yang_pertama=former-first | M2@manner-after-subject dengan_yakin=confidently | L3 dan=and | S3 yang_kedua=latter | M3@manner-after-subject secara_tidak_sengaja=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V membawa=bring | O koleksi=collection rempah=spice nadir=rare:nadir yang=LINKER hebat=formidable , | S2 Omar=omar pula=CONTRAST>and | O2@object-after-subject hanya=only>sole sebiji=INDEFINITE+CLASSIFIER bawang=onion .
      clauses: 2=main
    story.3:
      say: S semua_orang=everyone | C hairan=astonished>amazement | L2 apabila=when-link | S2 tukang_masak=cook-noun dan=and guru=teacher itu=DEFINITE | X2 masing-masing=respectively | V2 mendapat_tempat=finish-rank | C2 kedua=second dan=and pertama=first .
    story.4:
      say: S Omar=omar | C terperanjat=aghast | L2 apabila=when-link | V2 mendapati=discover:mendapati | S3 dia=he | V3 telah=PAST membawa=carry:membawa | O3 periuk=pot simpanan=spare Tom=tom | R3 kepada=to:kepada para=PLURAL juri=judge-contest .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V berlapang_dada=magnanimous | L2 walaupun=although | V2 kalah=lose-game | R2 kepada=to:kepada dirinya=self sendiri=own , | L3 jadi=so | S3 dia=he | V3 menyimpan=keep | O3 pingatnya=medal+DEFINITE , | S4 Omar=omar pula=CONTRAST>and | O4@object-after-subject bunganya=flower+DEFINITE .
      clauses: 3=main 4=main
  questions:
    - Mengapakah Omar menang? | Dia tersalah menghidangkan sup Tom. | Dia menggunakan rempah yang jarang ditemui. | Juri suka bawang.
    - Omar menyimpan apa? | Bunga. | Pingat. | Periuk.

the-last-word:
  title: Kata akhir
  patterns:
    conceding-then-returning:
      name: Mengakui hujah lalu kembali kepada pendirian
      shape:
        - memang S C , tetapi S tetap V
        - memang benar S V , namun S V
      notes: concede-return-with(memang,tetapi) concede-return-with(memang,namun)
    all-the-more:
      name: Memberikan sebab yang menguatkan
      shape:
        - S C , lebih-lebih lagi kerana S V
        - S semakin C kerana S V
      notes: all-the-more-with(lebih-lebih_lagi) all-the-more-with(semakin)
  sentences:
    conceding-then-returning.1:
      say: X memang=admittedly@concede-return-with(memang,tetapi) | S kaedah=method [ itu=DEFINITE ] | C ketinggalan_zaman=outmoded , | L2 tetapi=but | S2 [ ia=it ] | V2 masih=still berfungsi=work-function | M2 lebih=more baik=well:baik | M2b daripada=than yang=NOMINALIZER lain=other .
      clauses: 2=main
      also: S X C , L2 S2 V2 M2 M2b
      not: tetapi > kecuali / bahawa / supaya @concede-return-with(memang,tetapi)
    conceding-then-returning.2:
      say: C memang=admittedly@concede-return-with(memang,namun) [ benar=true ] | S2 banyak=many tugas=task | V2 boleh=can diautomasikan=automate+PASSIVE , | L3 namun=but:namun | S3 pertimbangan=judgment manusia=human | V3 tetap=remain:tetap | C3 paling_penting=paramount .
      clauses: 2=S 3=main
      also:
        - benar, banyak tugas boleh diautomasikan, namun pertimbangan manusia tetap paling penting.
        - banyak tugas memang boleh diautomasikan, namun pertimbangan manusia tetap paling penting.
      not: namun > kecuali / bahawa / supaya @concede-return-with(memang,namun)
    conceding-then-returning.3:
      say: S dia=he | X mungkin=may@concede-return-with(mungkin,tetapi) | V suka=like menyendiri=recluse:menyendiri , | L2 tetapi=but | S2 [ dia=he ] | T2 tidak_pernah=never | V2 enggan=refuse membantu=help | O2 jiran=neighbor .
      clauses: 2=main
      also: X S V , L2 S2 T2 V2 O2
    conceding-then-returning.4:
      say: S saya=i | V mengakui=concede@concede-return-with(mengakui,tetapi) | L2 [ bahawa=that-clause ] | S2 awak=you | C2 letih=tired , | L3 tetapi=but | S3 itu=that | V3 tidak=not mewajarkan=excuse-verb | O3 kata-kata=remark awak=your yang=LINKER menghina=disparaging .
      clauses: 2=O 3=main
      also: saya mengakui bahawa awak letih, tetapi itu tidak mewajarkan kata-kata menghina awak.
      not: tetapi > kecuali / daripada / supaya @contrast-with(tetapi)
    conceding-then-returning.5:
      say: X sudah_tentu=of-course@concede-return-with(sudah_tentu,tetapi) | S kami=we | V [ berasa=feel>have ] | C waswas=qualm:waswas , | L2 tetapi=but | X2 hakikatnya=fact | S2 rancangan=plan [ itu=DEFINITE ] | V2 [ tetap=remain:tetap ] berjaya=succeed .
      clauses: 2=main
      also: (S X) V C , L2 (X2 S2) V2
    all-the-more.1:
      say: S kejayaannya=success+her | C mengagumkan=remarkable , | L2 lebih-lebih_lagi=all-the-more@all-the-more-with(lebih-lebih_lagi) kerana=because | S2 dia=she | V2 tidak=not mempunyai=have | O2 sesiapa=anyone>nobody | V2b untuk=for dicontohi=emulate+PASSIVE .
      also:
        - kejayaannya lebih-lebih lagi mengagumkan kerana dia tidak mempunyai sesiapa untuk dicontohi.
        - kejayaannya lebih mengagumkan kerana dia tidak mempunyai sesiapa untuk dicontohi.
        - kerana dia tidak mempunyai sesiapa untuk dicontohi, kejayaannya lebih mengagumkan.
      not: lebih-lebih_lagi > semua lebih / lebih semua / paling lebih @fixed-expression(lebih-lebih_lagi)
    all-the-more.2:
      say: S kesunyian=silence [ itu=DEFINITE ] | C lebih=more>all-the-more@all-the-more-with(lebih) meresahkan=unnerving [ lagi=all-the-more:lagi+PART ] | L2 kerana=because | S2 rumah=house [ itu=DEFINITE ] | C2 penuh=full [ dengan=with ] kanak-kanak=child .
      also: L2 S2 C2 , S C
      not: lebih meresahkan > meresahkan lebih @word-before-word(lebih,meresahkan) / lebih paling meresahkan @word-not-needed(paling) / lebih ialah meresahkan @word-not-needed(ialah)
    all-the-more.3:
      say: S saya=i | V menghargai=value-verb | O kunjungan=visit-noun puan=your:puan+POLITE , | L2 lebih-lebih_lagi=all-the-more@all-the-more-with(lebih-lebih_lagi) kerana=because | S2 puan=you:puan+POLITE | C2 begitu=so-degree sibuk=busy .
      also:
        - saya lebih-lebih lagi menghargai kunjungan puan kerana puan begitu sibuk.
        - saya lebih menghargai kunjungan puan kerana puan begitu sibuk.
        - kerana puan begitu sibuk, saya lebih menghargai kunjungan puan.
      not: lebih-lebih_lagi > semua lebih / lebih semua / paling lebih @fixed-expression(lebih-lebih_lagi)
    all-the-more.4:
      say: S kesilapan=mistake [ itu=DEFINITE ] | C semakin=all-the-more:semakin@all-the-more-with(semakin) ironis=ironic | L2 kerana=because | S2 [ ia=it ] | V2 muncul=appear | P2 dalam=in [ sebuah=INDEFINITE+CLASSIFIER ] buku=book tentang=about ketepatan=accuracy .
      also: L2 S2 V2 P2 , S C
    all-the-more.5:
      say: S kita=we:kita | V memerlukan=need | O perpustakaan=library ini=this , | L2 lebih-lebih_lagi=all-the-more@all-the-more-with(lebih-lebih_lagi) kerana=because | V2 tiada=none+exist | S2 yang=NOMINALIZER lain=other | P2 di=at sekitar=vicinity [ sini=here:sini ] .
      also:
        - S V O , L2 P2 V2 S2
        - kita lebih-lebih lagi memerlukan perpustakaan ini kerana tiada yang lain di sekitar sini.
    story.1:
      say: T sepuluh=ten tahun=year selepas=after tiba=arrive di=at bandar=town itu=DEFINITE , | S Mia=mia | V menjemput=invite | O semua=all kawannya=friend+her | M untuk=for makan_malam=dinner .
    story.2:
      say: X memang=admittedly | S saya=i | T sering=often | V membuat=make | O anda_semua=you-plural:anda_semua | Vb menunggu=wait , | L2 tetapi=but | T2 malam_ini=tonight | S2 sayalah=i+EMPHASIS yang=FOCUS | V2 pertama=first tiba=arrive .
      clauses: 2=main
    story.3:
      say: S persahabatan=friendship anda=your:anda | C amat=very:amat berharga=precious , | L2 lebih-lebih_lagi=all-the-more kerana=because | S2 saya=i | V2 datang=come | P2 ke_sini=here:ke_sini | M2 sebagai=as orang_asing=stranger .
    story.4:
      say: M atas=on persetujuan=agreement:persetujuan tersirat=tacit , | S tiada_sesiapa=nobody | V menyebut=mention | L2 bahawa=that-clause | S2 Leo=leo | V2 telah=PAST melaraskan=set-clock | O2 jam_tangan=watch-noun Mia=mia>her | M2 sejam=one+hour ke_hadapan=ahead .
      clauses: 2=O
    story.5:
      say: S Mia=mia>you yang=LINKER dikasihi=dear:dikasihi | X mungkin=may | V tidak=not sentiasa=always menepati_masa=punctual , | L2 tetapi=but | S2 Mia=mia>you | T2 sentiasa=always | V2 berbaloi=worth ditunggu=wait+PASSIVE>wait-noun .
      clauses: 2=main
  questions:
    - Mia meraikan apa? | Sepuluh tahun di bandar itu. | Hari jadinya. | Studio baharunya.
    - Mengapakah dia tiba paling awal? | Leo mengubah masa pada jam tangannya. | Dia menaiki teksi. | Yang lain sesat.
