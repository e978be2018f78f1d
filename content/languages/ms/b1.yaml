people-and-things:
  title: Orang dan benda
  patterns:
    one-who-does:
      name: Menerangkan melalui perbuatan
      shape:
        - S V O yang V …
        - S yang V … C
      notes: relative-with(yang) relative-after-noun
    thing-acted-on:
      name: Menerangkan benda yang dikenai perbuatan
      shape:
        - … yang E V
        - … yang V oleh …
      notes: relative-with(yang) object-voice doer-before-verb
  sentences:
    one-who-does.1:
      say: S saya=i | V kenal=know-person | O [ seorang=INDEFINITE+CLASSIFIER ] mekanik=mechanic | S2 yang=RELATIVE@relative-with(yang) | V2 membaiki=repair | O2 motosikal=motorcycle lama=old .
      clauses: 2=in-O
      not: yang > siapa / bahawa / mana @relative-with(yang)
    one-who-does.2:
      say: S wanita=woman | S2 yang=RELATIVE@relative-with(yang) | V2 tinggal=live | P2 di_tingkat_atas=upstairs | V [ ialah=be ] | C [ seorang=INDEFINITE+CLASSIFIER ] arkitek=architect .
      clauses: 2=in-S
      not: yang > siapa / bahawa / mana @relative-with(yang)
    one-who-does.3:
      say: X [ adakah=QUESTION ] | S ini=this | C feri=ferry | S2 [ yang=RELATIVE@relative-with(yang) | V2 pergi=go ] | P2 ke=to pulau=island [ itu=DEFINITE ] ?
      clauses: 2=in-C
      also: X C S S2 V2 P2
    one-who-does.4:
      say: S kami=we | V memerlukan=need | O sukarelawan=volunteer | S2 yang=RELATIVE@relative-with(yang) | M2 fasih=fluently:fasih | V2 [ bertutur=speak:bertutur ] | M2b [ dalam=in ] dua=two bahasa=language .
      clauses: 2=in-O
      also: S V O S2 V2 M2 M2b
    one-who-does.5:
      say: S jiran=neighbor saya=my | V mempunyai=have | O [ seekor=INDEFINITE+CLASSIFIER ] anak_anjing=puppy | S2 yang=RELATIVE@relative-with(yang) | V2 menyalak=bark | T2 sepanjang=throughout>all malam=night .
      clauses: 2=in-O
      also: S V O S2 T2 V2
      not: yang > apa / bahawa / mana @relative-with(yang)
    thing-acted-on.1:
      say: S pai=pie | S2 yang=RELATIVE | V2 dibakar=bake+PASSIVE@object-voice | M2 [ oleh=by ] Tom=tom | C sedap=delicious .
      clauses: 2=in-S
      also: C S S2 V2 M2
      not: yang dibakar > yang membakar @object-voice / bahawa dibakar / apa dibakar @relative-with(yang)
    thing-acted-on.2:
      say: S saya=i | V tidak=not dapat=can:dapat membuka=open | O dokumen=document | S2 yang=RELATIVE | E2 puan=you:puan+POLITE | V2 hantar=send+OBJECT_VOICE@object-voice .
      clauses: 2=in-O
      not: yang puan hantar > yang puan menghantar / yang puan dihantar @form-needed(STEM) / bahawa puan hantar @relative-with(yang)
    thing-acted-on.3:
      say: S Sara=sara | V memakai=wear | O rantai_leher=necklace | S2 yang=RELATIVE | V2 diberikan=give:memberikan+PASSIVE@object-voice | M2 [ oleh=by ] Omar=omar | R2 [ kepadanya=to:kepada+she ] .
      clauses: 2=in-O
      also: S V O S2 V2 R2 M2
    thing-acted-on.4:
      say: S akauntan=accountant | S2 yang=RELATIVE@relative-with(yang) | E2 kita=we:kita | V2 ambil_bekerja=hire:mengambil_bekerja+OBJECT_VOICE | C sangat=very boleh_diharap=reliable .
      clauses: 2=in-S
    thing-acted-on.5:
      say: C [ di=at ] mana=where:mana | S cenderamata=souvenir | S2 yang=RELATIVE | E2 awak=you | V2 beli=buy+OBJECT_VOICE@object-voice ?
      clauses: 2=in-S
      also: S S2 E2 V2 C
      not: yang awak beli > yang awak membeli / yang awak dibeli @form-needed(STEM) / bahawa awak beli @relative-with(yang)
    story.1:
      say: S Mia=mia | V tidak=not dapat=can:dapat menemui=find | O sarung_tangan=glove | S2 yang=RELATIVE | V2 dikaitnya=knit+PASSIVE+she | T2 pada=in:pada musim_sejuk=winter lepas=last-previous .
      clauses: 2=in-O
    story.2:
      say: S dia=she | V bertanya=ask | R kepada=to:kepada Encik_Silva=mr-silva , jiran=neighbor | S2 yang=RELATIVE | V2 menyedari=notice | O2 segalanya=everything .
      clauses: 2=in-R
    story.3:
      say: S saya=i | V kenal=know-person | O pencuri=thief | S2 yang=RELATIVE | V2 suka=like mencuri=steal | O2 benda=thing lembut=soft dan=and hangat=warm .
      clauses: 2=in-O
    story.4:
      say: P di=at bilik_bawah_tanahnya=basement+his , | S tiga=three ekor=CLASSIFIER anak_kucing=kitten kecil=tiny | V sedang=PROGRESSIVE tidur=sleep | Pb di_atas=on:di_atas sarung_tangan=glove itu=DEFINITE .
    story.5:
      say: S Mia=mia | V memaafkan=forgive | O ibu=mother kucing=cat itu=DEFINITE | L2 dan=and | X2 turut=also:turut | V2 membawakannya=bring:membawakan+she | O2 sehelai=INDEFINITE+CLASSIFIER skarf=scarf .
      clauses: 2=main
  questions:
    - Di manakah sarung tangan itu? | Di bilik bawah tanah. | Di taman. | Di bawah katil.
    - Mia membawa apa untuk ibu kucing itu? | Skarf. | Susu. | Bantal.

arrangements:
  title: Mengatur urusan
  patterns:
    real-condition:
      name: Menyatakan syarat
      shape:
        - jika S V , S akan V
        - S V kalau S V
      notes: condition-with(jika) condition-with(kalau)
    exception-or-requirement:
      name: Menyatakan pengecualian atau syarat tunggal
      shape:
        - S tidak V kecuali S V
        - S V asalkan S V
      notes: unless-with(kecuali) as-long-as-with(asalkan)
  sentences:
    real-condition.1:
      say: L2 kalau=if:kalau@condition-with(kalau) | V2 hujan=rain-verb | T2 esok=tomorrow , | S kita=we:kita | V [ akan=FUTURE ] membatalkan=cancel | O perkelahan=picnic [ itu=DEFINITE ] .
      also:
        - L2 T2 V2 , S V O
        - S V O L2 (T2 V2)
        - T2 L2 V2 , S V O
        - L2 V2 , (T2 S) V O
        - L2 V2 , S V O T2
        - S V O T2 L2 V2
      not: kalau > adakah / bahawa / sama_ada @condition-with(kalau)
    real-condition.2:
      say: L2 jika=if@condition-with(jika) | S2 [ encik=you:encik+POLITE ] | V2 mendaftar=register | T2 hari_ini=today , | S encik=you:encik+POLITE | V [ akan=FUTURE ] mendapat=get | O diskaun=discount .
      also:
        - S V O L2 S2 V2 T2
        - L2 T2 S2 V2 , S V O
        - S V O L2 T2 S2 V2
        - L2 S2 T2 V2 , S V O
      not: jika > oleh / bahawa / sama_ada @condition-with(jika)
    real-condition.3:
      say: V telefon=call+IMPERATIVE | O saya=i | T segera=immediately | L2 jika=if@condition-with(jika) | S2 sakitnya=pain:sakit+DEFINITE | V2 bertambah=grow>become | C2 teruk=bad .
      also:
        - T V O L2 S2 V2 C2
        - L2 S2 V2 C2 , (T V-O)
        - L2 S2 V2 C2 , V T O
    real-condition.4:
      say: L2 jika=if@condition-with(jika) | S2 Leo=leo | V2 mendapat=get | O2 visanya=visa+his , | S dia=he | V [ akan=FUTURE ] terbang=fly | P ke=to India=india .
      also:
        - Leo akan terbang ke India jika dia mendapat visanya.
        - Leo akan terbang ke India jika mendapat visanya.
        - jika mendapat visanya, Leo akan terbang ke India.
        - jika dia mendapat visanya, Leo akan terbang ke India.
      not: jika > adakah / bahawa / sama_ada @condition-with(jika)
    real-condition.5:
      say: V bolehkah=can+QUESTION | S saya=i | Vb mendapat=get | O bayaran_balik=refund | L2 jika=if@condition-with(jika) | S2 sandal=sandal [ itu=DEFINITE ] | V2 tidak=not muat=fit ?
      also: L2 S2 V2 , V S Vb O
    exception-or-requirement.1:
      say: S saya=i | V tidak=not akan=FUTURE menelefon=call | O [ awak=you ] | L2 kecuali=unless@unless-with(kecuali) [ jika=if ] | S2 [ keadaan=situation>it ] | C2 mendesak=urgent .
      also: L2 S2 C2 , S V O
      not: kecuali > tanpa / daripada / terkecuali @unless-with(kecuali)
    exception-or-requirement.2:
      say: S awak=you | V boleh=may-allowed meminjam=borrow | O van=van saya=my | L2 asalkan=as-long-as@as-long-as-with(asalkan) | S2 [ awak=you ] | V2 memandu=drive | M2 [ dengan=with ] berhati-hati=carefully .
      also:
        - L2 S2 V2 M2 , S V O
        - awak boleh meminjam van saya asalkan awak berhati-hati memandu.
        - asalkan awak berhati-hati memandu, awak boleh meminjam van saya.
      not: asalkan > berasal / panjang / bahawa @as-long-as-with(asalkan)
    exception-or-requirement.3:
      say: S kita=we:kita | V tidak=not akan=FUTURE mendapat=get | O meja=table | L2 kecuali=unless@unless-with(kecuali) | S2 [ kita=we:kita ] | V2 ada=have:ada | O2 tempahan=reservation .
      also: L2 S2 V2 O2 , S V O
    exception-or-requirement.4:
      say: S mana-mana=any:mana-mana hostel=hostel [ pun=EMPHASIS ] | C boleh=fine-acceptable | L2 asalkan=as-long-as@as-long-as-with(asalkan) | C2 bersih=clean .
      also:
        - L2 C2 , S C
        - hostel mana-mana pun boleh asalkan bersih.
        - asalkan bersih, hostel mana-mana pun boleh.
      not: asalkan > berasal / panjang / bahawa @as-long-as-with(asalkan)
    exception-or-requirement.5:
      say: S orkestra=orchestra [ itu=DEFINITE ] | V [ akan=FUTURE ] bermain=play-music | P di_luar=outdoors | L2 kecuali=unless@unless-with(kecuali) [ jika=if ] | V2 [ ada=exist ] | S2 ribut=storm .
      also:
        - L2 V2 S2 , S V P
        - S , L2 V2 S2 , V P
    story.1:
      say: L2 kalau=if:kalau | S2 awak=you | V2 menjaga_anak=babysit saya=my | T2 pada=on:pada hari_Sabtu=saturday , | S saya=i | V akan=FUTURE memasak=cook | O makan_malam=dinner | R untuk=for awak=you .
    story.2:
      say: S Nina=nina | V teragak-agak=hesitate | L2 kerana=because | S2 dia=she | X2 masih=still | V2 ingat=remember | O2 akan=OBJECT sup=soup kubis=cabbage Omar=omar>his yang=LINKER teruk=horrible itu=that .
    story.3:
      say: S saya=i dan=and Sara=sara | V akan=FUTURE terlepas=miss-event | O konsert=concert jaz=jazz itu=DEFINITE | L2 kecuali=unless | S2 awak=you | V2 membantu=help .
    story.4:
      say: S saya=i | V akan=FUTURE datang=come | L2 asalkan=as-long-as | S2 awak=you | V2 berjanji=promise | V2b tidak=not akan=FUTURE memasak=cook !
    story.5:
      say: T pada=on:pada hari_Sabtu=saturday , | S Omar=omar | V memesan=order | O piza=pizza , | L2 dan=and | S2 anak_perempuannya=daughter+his | V2 berterima_kasih=thank | R2 kepada=to:kepada Nina=nina | M2 dengan_mesra=warmly .
      clauses: 2=main
  questions:
    - Omar dan Sara mahu pergi ke mana? | Ke konsert. | Ke majlis perkahwinan. | Ke restoran.
    - Omar perlu berjanji apa? | Tidak akan memasak. | Tidak akan lewat. | Tidak akan menyanyi.

what-happened:
  title: Apa yang berlaku
  patterns:
    background-and-event:
      name: Menceritakan latar sesuatu kejadian
      shape:
        - S sedang V apabila S V
        - semasa S sedang V , S V
      notes: progressive-with(sedang) when-with(semasa)
    before-after-doing:
      name: Sebelum dan selepas sesuatu perbuatan
      shape:
        - S V sebelum V
        - selepas V , S V
      notes: before-with(sebelum) after-with(selepas)
  sentences:
    background-and-event.1:
      say: S saya=i | V sedang=PROGRESSIVE@progressive-with(sedang) menyeterika=iron-verb | O kemeja=shirt | L2 ketika=when-link:ketika | S2 telefon=phone | V2 berbunyi=ring-verb .
      also:
        - L2 S2 V2 , S V O
        - L2 S V O , S2 V2
        - S2 V2 L2 S V O
        - ketika sedang menyeterika kemeja, telefon saya berbunyi.
      not: sedang menyeterika > menyeterika sedang @marker-before-verb(sedang) / ialah menyeterika / sedangkan menyeterika @progressive-with(sedang)
    background-and-event.2:
      say: S pergelangan_tangan=wrist Nina=nina | V tercedera=hurt-injure:tercedera | L2 semasa=while@when-with(semasa) | S2 [ dia=she ] | V2 [ sedang=PROGRESSIVE ] bermain=play | O2 tenis=tennis .
      also:
        - L2 S2 V2 O2 , S V
        - Nina tercedera pergelangan tangan semasa dia sedang bermain tenis.
        - semasa dia sedang bermain tenis, Nina tercedera pergelangan tangan.
        - semasa Nina sedang bermain tenis, pergelangan tangan dia tercedera.
      not: semasa > bilakah / bahawa / kepada @when-with(semasa)
    background-and-event.3:
      say: S kami=we | V sedang=PROGRESSIVE@progressive-with(sedang) menyeberangi=cross | O jambatan=bridge | L2 ketika=when-link:ketika | S2 enjin=engine | V2 mati=die:mati>stop .
      also:
        - L2 S2 V2 , S V O
        - L2 S V O , S2 V2
        - S2 V2 L2 S V O
    background-and-event.4:
      say: L2 semasa=while@when-with(semasa) | S2 semua_orang=everyone | V2 [ sedang=PROGRESSIVE ] tidur=sleep , | S [ seorang=INDEFINITE+CLASSIFIER ] pencuri=burglar | V memasuki=enter | O rumah=house [ itu=DEFINITE ] .
      also:
        - S V O L2 S2 V2
        - semasa semua orang sedang tidur, pencuri itu memasuki rumah.
      not: semasa > sambil @word-for-this-sense(semasa,sambil) / bilakah / bahawa @when-with(semasa)
    background-and-event.5:
      say: S encik=you:encik+POLITE | V [ sedang=PROGRESSIVE@progressive-with(sedang) ] buat=do:buat | O apa=what | L2 ketika=when-link:ketika | S2 [ encik=you:encik+POLITE ] | V2 mendengar=hear | O2 letupan=explosion [ itu=DEFINITE ] ?
      also:
        - L2 S2 V2 O2 , (S-V O)
        - O S V L2 S2 V2 O2
        - L2 S2 V2 O2 , O S V
        - apa sedang encik buat ketika encik mendengar letupan itu?
    before-after-doing.1:
      say: V cuci=wash+IMPERATIVE | O tangan=hand [ awak=your ] | L2 sebelum=before@before-with(sebelum) | S2 [ awak=you ] | V2 menyentuh=touch | O2 luka=wound [ itu=DEFINITE ] .
      also: L2 S2 V2 O2 , V O
      not: sebelum > belum / di_hadapan / sebelumnya @before-with(sebelum)
    before-after-doing.2:
      say: L2 selepas=after@after-with(selepas) | V2 mengeluarkan_isi=unpack | O2 beg_pakaiannya=suitcase+her , | S Mia=mia | V tidur=sleep>nap | T sebentar=short:sebentar .
      also:
        - S V T L2 V2 O2
        - S , L2 V2 O2 , V T
      not: selepas > di_belakang / kemudian / melepaskan @after-with(selepas)
    before-after-doing.3:
      say: S saya=i | T sentiasa=always | V menyemak=check | O ramalan_cuaca=forecast | L2 sebelum=before@before-with(sebelum) | V2 [ pergi=go ] memancing=fish-verb .
      also: L2 V2 , S T V O
      not: sebelum > belum / di_hadapan / sebelumnya @before-with(sebelum)
    before-after-doing.4:
      say: L2 selepas=after@after-with(selepas) | S2 mentega=butter | V2 cair=melt , | V masukkan=add:memasukkan+IMPERATIVE | O bahan-bahan=ingredient+PLURAL [ yang=LINKER ] lain=other .
      also: V O L2 S2 V2
    before-after-doing.5:
      say: S mereka=they | V membincangkan=discuss | O perjanjian=agreement [ itu=DEFINITE ] | L2 sebelum=before@before-with(sebelum) | V2 menandatanganinya=sign+it .
      also:
        - L2 V2 , S V O
        - S , L2 V2 , V O
    story.1:
      say: S Leo=leo | V sedang=PROGRESSIVE menunggu=wait | P di=at lapangan_terbang=airport | M dengan=with Mia=mia | L2 apabila=when-link | S2 dia=he | V2 menyedari=notice | O2 satu=one masalah=problem .
    story.2:
      say: L2 sebelum=before | V2 keluar=go-out>leave | P2 dari=from rumah=home , | S saya=i | V meletakkan=put | O pasport=passport saya=my | P di=at tempat=place yang=LINKER selamat=safe , | L3 tetapi=but | P3 di_mana=where ?
      clauses: 3=main
    story.3:
      say: L2 selepas=after | V2 menggeledah=search-through | O2 semua=all bagasi=luggage Leo=leo>his , | S Mia=mia | V mengeluh=sigh | L3 lalu=and:lalu | V3 duduk=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V sedang=PROGRESSIVE memanggil=call:memanggil | O teksi=taxi | L2 apabila=when-link | S2 Mia=mia>she | M2 tiba-tiba=suddenly | V2 ketawa_kecil=giggle .
    story.5:
      say: S awak=you | V pegang=hold | O apa=what | P di=at tangan=hand yang=LINKER sebelah_lagi=other:sebelah_lagi itu=that ?
  questions:
    - Di manakah pasport itu? | Di tangan Leo. | Di dalam bagasi Leo. | Di rumah Leo.
    - Apakah yang sedang dilakukan oleh Leo ketika Mia ketawa? | Memanggil teksi. | Membeli tiket. | Membuka beg pakaian.

goals:
  title: Matlamat
  patterns:
    own-purpose:
      name: Menyatakan tujuan
      shape:
        - S V O untuk V O
      notes: purpose-with(untuk) shared-subject
    purpose-for-others:
      name: Berbuat sesuatu demi orang lain
      shape:
        - S V supaya S dapat V
        - S V supaya S tidak V
      notes: purpose-for-other-with(supaya)
  sentences:
    own-purpose.1:
      say: S Tom=tom | V [ sedang=PROGRESSIVE ] menyimpan=save-money:menyimpan | O wang=money | L2 untuk=for>so-that@purpose-with(untuk) | V2 membuka=open | O2 restoran=restaurant .
      also: L2 V2 O2 , S V O
      not: untuk > ke / kepada / bahawa @purpose-with(untuk)
    own-purpose.2:
      say: S saya=i | V melakukan=do | O yoga=yoga | L2 untuk=for>so-that@purpose-with(untuk) | V2 mengurangkan=reduce | O2 tekanan=stress .
      also: L2 V2 O2 , S V O
      not: untuk > ke / kepada / oleh @purpose-with(untuk)
    own-purpose.3:
      say: S Nina=nina | V belajar=study | M bersungguh-sungguh=hard-adv | L2 untuk=for>so-that@purpose-with(untuk) | V2 mendapat=get | O2 biasiswa=scholarship .
      also:
        - L2 V2 O2 , S (V M)
        - S M V L2 V2 O2
    own-purpose.4:
      say: S kami=we | V mendaki=climb:mendaki | O bukit=hill [ itu=DEFINITE ] | L2 untuk=for>so-that@purpose-with(untuk) | V2 melihat=see>watch | O2 matahari_terbit=sunrise .
      also: L2 V2 O2 , S V O
    own-purpose.5:
      say: V tekan=press+IMPERATIVE | O butang=button hijau=green | L2 untuk=for>so-that@purpose-with(untuk) | V2 mengesahkan=confirm | O2 bayaran=payment .
      also: L2 V2 O2 , V O
      not: untuk > ke / kepada / bahawa @purpose-with(untuk)
    purpose-for-others.1:
      say: X [ tolong=please ] | V cakap=speak+IMPERATIVE | M perlahan-lahan=slowly:perlahan-lahan | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 saya=i | V2 [ dapat=can:dapat ] menterjemahkan=translate | O2 semuanya=everything:semuanya .
      also: L2 S2 V2 O2 , X V M
    purpose-for-others.2:
      say: S Omar=omar | V menutup=close | O langsir=curtain | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 Sara=sara | V2 dapat=can:dapat tidur=sleep .
      also: L2 S2 V2 , S V O
      not: supaya > kepada / bahawa / begitu @purpose-for-other-with(supaya)
    purpose-for-others.3:
      say: S saya=i | V [ akan=FUTURE ] memegang=hold | O tangga=ladder | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 encik=you:encik+POLITE | V2 tidak=not jatuh=fall .
      also: L2 S2 V2 , S V O
      not: supaya > kepada / bahawa / oleh @purpose-for-other-with(supaya)
    purpose-for-others.4:
      say: S kami=we | V berbisik=whisper | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 anak-anak=child:anak+PLURAL | V2 tidak=not mendengar=hear | O2 [ kami=we ] .
      also: L2 S2 V2 O2 , S V
    purpose-for-others.5:
      say: S dia=she | V melukis=draw | O [ sebuah=INDEFINITE+CLASSIFIER ] rajah=diagram | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 semua_orang=everyone | V2 [ boleh=can ] faham=understand .
      also: L2 S2 V2 , S V O
      not: supaya > kepada / bahawa / oleh @purpose-for-other-with(supaya)
    story.1:
      say: S Tom=tom | V menjual=sell | O vannya=van+his | L2 untuk=for>so-that | V2 membeli=buy | O2 peralatan=equipment restoran=restaurant baharunya=new+his .
    story.2:
      say: T pada=on:pada malam=evening pertama=first , | V tiada=none+exist | S bekalan_elektrik=electricity:bekalan_elektrik | P di=at kawasan=area>neighborhood itu=DEFINITE .
    story.3:
      say: S Encik_Silva=mr-silva | V membawa=bring | O lilin=candle | L2 supaya=so-that | S2 Tom=tom | V2 dapat=can:dapat memasak=cook .
    story.4:
      say: S satu-satunya=only-adj tingkap=window yang=LINKER terang=bright di=at jalan=street itu=DEFINITE | T segera=soon:segera | V menarik=attract | O orang_ramai=crowd yang=LINKER ingin_tahu=curious .
    story.5:
      say: T malam=evening berikutnya=next:berikutnya , | S Tom=tom sendiri=self:sendiri | V memadamkan=turn-off | O lampu=light-lamp .
  questions:
    - Tom menjual apa? | Vannya. | Dapurnya. | Pangsapurinya.
    - Apakah yang menarik orang ramai ke restoran itu? | Cahaya di tingkap. | Bau makanan. | Harga yang murah.

passing-it-on:
  title: Menyampaikan khabar
  patterns:
    reporting-statements:
      name: Melaporkan kata-kata orang
      shape:
        - S berkata bahawa S V
        - S memberitahu R bahawa S V
      notes: that-clause-with(bahawa) reported-tense-stays
    question-inside:
      name: Memasukkan soalan ke dalam ayat
      shape:
        - S V sama ada S V
        - S V mengapa S V
      notes: indirect-question-with(sama_ada) content-after-verb
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V berkata=say | L2 [ bahawa=that-clause@that-clause-with(bahawa) ] | S2 dia=she | C2 keletihan=exhausted .
      clauses: 2=O
      not: bahawa > apa / untuk / oleh @that-clause-with(bahawa)
    reporting-statements.2:
      say: S tuan_rumah=landlord | V memberitahu=tell | R [ saya=i ] | L2 [ bahawa=that-clause@that-clause-with(bahawa) ] | S2 sewanya=rent-noun+DEFINITE | V2 termasuk=include | O2 [ bil=bill ] elektrik=electricity .
      clauses: 2=O
      also: tuan rumah saya memberitahu bahawa sewanya termasuk bil elektrik.
      not: bahawa > apa / ke / oleh @that-clause-with(bahawa)
    reporting-statements.3:
      say: S Nina=nina | V berkata=say | L2 [ bahawa=that-clause@that-clause-with(bahawa) ] | S2 dia=she | C2 alah=allergic | M2 [ kepada=to:kepada ] kacang_tanah=peanut .
      clauses: 2=O
    reporting-statements.4:
      say: S awak=you | V memberitahu=tell | R [ saya=i ] | L2 [ bahawa=that-clause@that-clause-with(bahawa) ] | S2 sos=sauce [ itu=DEFINITE ] | X2 tidak=not | C2 pedas=spicy !
      clauses: 2=O
    reporting-statements.5:
      say: S syarikat_penerbangan=airline [ itu=DEFINITE ] | V mengumumkan=announce | L2 [ bahawa=that-clause ] | S2 penerbangan=flight [ itu=DEFINITE ] | C2 [ akan=FUTURE@reported-tense-stays ] lewat=late .
      clauses: 2=O
      not: bahawa > apa / ke / oleh @that-clause-with(bahawa)
    question-inside.1:
      say: X [ adakah=QUESTION ] | S puan=you:puan+POLITE | V tahu=know | C2 di_mana=where@indirect-question-with(di_mana) | S2 farmasi=pharmacy [ yang=LINKER ] terdekat=near-adj+SUPERLATIVE ?
      clauses: 2=O
      also:
        - X S V S2 C2
        - C2 S2 , X S V
    question-inside.2:
      say: S Mia=mia | V bertanya=ask | L2 sama_ada=whether@indirect-question-with(sama_ada) | S2 penghantaran=delivery [ itu=DEFINITE ] | C2 percuma=free-of-charge .
      clauses: 2=O
      not: sama_ada > bahawa / atau / supaya @indirect-question-with(sama_ada)
    question-inside.3:
      say: S saya=i | V tidak=not ingat=remember | C2 [ berapa=how-much@indirect-question-with(berapa) ] | S2 harga=price>cost insurans=insurance [ itu=DEFINITE ] .
      clauses: 2=O
      also:
        - S V S2 C2
        - C2 S2 , S V
    question-inside.4:
      say: S profesor=professor [ itu=DEFINITE ] | V menerangkan=explain | M2 mengapa=why@indirect-question-with(mengapa) | S2 eksperimen=experiment [ itu=DEFINITE ] | V2 gagal=fail .
      clauses: 2=O
      not: mengapa > bahawa mengapa @word-not-needed(bahawa) / mengapa adakah @word-not-needed(adakah) / berapa @word-for-this-sense(mengapa,berapa)
    question-inside.5:
      say: V bolehkah=can+QUESTION | S [ encik=you:encik+POLITE ] | Vb menyemak=check | L2 sama_ada=whether@indirect-question-with(sama_ada) | S2 bungkusan=package saya=my | V2 sudah=already tiba=arrive ?
      clauses: 2=O
      not: sama_ada > atau / supaya / siapa @indirect-question-with(sama_ada)
    story.1:
      say: S Leo=leo | V memberitahu=tell | R Tom=tom | L2 bahawa=that-clause | S2 seorang=INDEFINITE+CLASSIFIER pengkritik=critic makanan=food terkenal=famous | V2 akan=FUTURE datang=come | T2 malam_ini=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V tidak=not tahu=know | C2 siapa=who | S2 pengkritik=critic itu=DEFINITE , | L3 jadi=so | S3 setiap=every tetamu=guest | V3 mendapat=get | O3 pencuci_mulut=dessert percuma=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T pada=at:pada tengah_malam=midnight , | S Leo=leo | V menelefon=call | L2 dan=and | V2 bertanya=ask | L3 sama_ada=whether | S3 malam=evening itu=that | V3 berjalan=go:berjalan | M3 lancar=well:lancar .
      clauses: 2=main 3=O2
    story.4:
      say: S semua_orang=everyone | C gembira=delighted , | L2 tetapi=but | C2 tetamu=guest yang=LINKER mana=which | S2 pengkritik=critic itu=DEFINITE ?
      clauses: 2=main
    story.5:
      say: X maaf=sorry , | S saya=i | V tersilap=confuse-mix-up | O tarikh=date , | L2 dan=and | S2 pengkritik=critic itu=DEFINITE | V2 akan=FUTURE datang=come | T2 esok=tomorrow .
      clauses: 2=main
  questions:
    - Tom memberikan apa kepada setiap tetamu? | Pencuci mulut. | Kopi. | Diskaun.
    - Mengapakah Leo meminta maaf? | Dia tersilap hari. | Dia lupa membayar. | Dia mengejutkan Tom daripada tidur.

at-work:
  title: Di tempat kerja
  patterns:
    asking-someone-to:
      name: Meminta atau menyuruh seseorang
      shape:
        - S meminta O V
        - S menyuruh O supaya V
      notes: ask-someone-with(supaya) verb-takes-direct-object(menyuruh)
    how-long-since:
      name: Berapa lama dan sejak bila
      shape:
        - S sudah V selama T
        - S V sejak T
      notes: duration-with(selama) since-with(sejak)
  sentences:
    asking-someone-to.1:
      say: S Puan_Novak=ms-novak | V meminta=ask-request | O Mia=mia | Vb [ supaya=so-that@ask-someone-with(supaya) ] menyediakan=prepare | Ob pembentangan=presentation .
      also: Puan Novak meminta supaya Mia menyediakan pembentangan.
      not: supaya > ke / bahawa / oleh @ask-someone-with(supaya)
    asking-someone-to.2:
      say: S bos=boss [ saya=my ] | V menyuruh=tell-instruct@verb-takes-direct-object(menyuruh) | O saya=i | Vb mengemas_kini=update | Ob laman_web=website [ itu=DEFINITE ] .
      not: menyuruh > berkata @word-for-this-sense(menyuruh,berkata) / menyuruh ke / menyuruh di @verb-takes-direct-object(menyuruh)
    asking-someone-to.3:
      say: X [ adakah=QUESTION ] | S puan=you:puan+POLITE | V mahu=want | S2 saya=i | V2 menghadiri=attend | O2 mesyuarat=meeting [ itu=DEFINITE ] ?
      clauses: 2=O
      notes: no-linker-needed
    asking-someone-to.4:
      say: S Omar=omar | V menyuruh=tell-instruct | O pelajar-pelajarnya=student+PLURAL+his | Vb [ supaya=so-that ] jangan=not:jangan@negative-command-with(jangan) mencelah=interrupt .
      also: Omar menyuruh supaya pelajar-pelajarnya jangan mencelah.
      not: jangan mencelah > mencelah jangan @negation-before-verb / bukan mencelah / tanpa mencelah @negative-command-with(jangan)
    asking-someone-to.5:
      say: X [ tolong=please ] | V minta=ask-request+IMPERATIVE | O mereka=they | Vb menghantar=deliver | Ob barang=goods [ itu=DEFINITE ] | T [ pada=on:pada ] hari_Isnin=monday .
    how-long-since.1:
      say: S Sara=sara | X [ sudah=already ] | V bekerja=work | P di=at klinik=clinic ini=this | T [ selama=for-duration@duration-with(selama) ] enam=six tahun=year .
      also:
        - S X (T V) P
        - X T S V P
        - T S X V P
        - S X V T P
        - S V P X T
      not: selama > kepada / semasa / oleh @duration-with(selama)
    how-long-since.2:
      say: T [ sudah=already ] berapa_lama=how-long | S encik=you:encik+POLITE | V menjadi=become>be | C wartawan=journalist ?
      also:
        - S T V C
        - S V C T
        - berapa lama encik sudah menjadi wartawan?
        - berapa lama sudah encik menjadi wartawan?
        - encik sudah menjadi wartawan berapa lama?
    how-long-since.3:
      say: S kami=we | V [ sudah=already ] menunggu=wait | O keputusan=decision encik=your:encik+POLITE | T sejak=since@since-with(sejak) hari_Selasa=tuesday .
      also:
        - (T S) V O
        - sudah sejak hari Selasa kami menunggu keputusan encik.
      not: sejak hari_Selasa > hari_Selasa sejak @word-before-noun(sejak) / kepada hari_Selasa / oleh hari_Selasa @since-with(sejak)
    how-long-since.4:
      say: S dia=he | V menganggur=unemployed | L2 sejak=since@since-with(sejak) | S2 kilang=factory [ itu=DEFINITE ] | V2 ditutup=close+PASSIVE .
      also: L2 S2 V2 , S V
      not: sejak > kepada / oleh / bahawa @since-with(sejak)
    how-long-since.5:
      say: S saya=i | X [ sudah=already ] | V menganalisis=analyze | O keputusan=result ini=this | T [ selama=for-duration@duration-with(selama) ] tiga=three jam=hour .
      also:
        - S X T V O
        - X T S V O
        - T S X V O
        - S V O X T
    story.1:
      say: S Puan_Novak=ms-novak | V meminta=ask-request | O Mia=mia | Vb mereka_bentuk=design-verb | Ob logo=logo | R untuk=for sebuah=INDEFINITE+CLASSIFIER kedai_roti=bakery .
    story.2:
      say: S saya=i | V melukis=draw | T sejak=since hari_Isnin=monday , | L2 dan=and | S2 semua=all>every idea=idea saya=my | C2 tidak_berguna=useless !
      clauses: 2=main
    story.3:
      say: S Puan_Novak=ms-novak | V menolak=reject | O sepuluh=ten lukisan=drawing | L2 tetapi=but | V2 merenung=stare | O2 satu=one bulatan=circle perang=brown yang=LINKER biasa=plain .
      clauses: 2=main
    story.4:
      say: S saya=i | V mahu=want | S2 Mia=mia>you | V2 menghantar=send | O2 biskut=cookie yang=LINKER hebat=magnificent ini=this | R2 kepada=to:kepada pembuat_roti=baker itu=DEFINITE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V mengangguk=nod | L2 dan=and | M2 diam-diam=secretly | V2 berterima_kasih=thank | R2 kepada=to:kepada cawan=cup kopi=coffee | S3 yang=RELATIVE | V3 meninggalkan=leave-behind | O3 kesan=mark itu=DEFINITE .
      clauses: 2=main 3=in-R2
  questions:
    - Siapakah yang memerlukan logo? | Pembuat roti. | Doktor. | Pendandan rambut.
    - Apakah yang meninggalkan bulatan perang itu? | Cawan kopi. | Pen yang rosak. | Biskut coklat.

then-and-now:
  title: Dahulu dan sekarang
  patterns:
    past-habits:
      name: Bercerita tentang kebiasaan dahulu
      shape:
        - dahulu S V O
        - dahulu S selalu V
      notes: past-habit-with(dahulu) time-from-context
    start-stop-become:
      name: Mula, berhenti dan menjadi
      shape:
        - S mula V
        - S berhenti V
        - S menjadi C
      notes: start-stop-with(mula) become-with(menjadi)
  sentences:
    past-habits.1:
      say: T dahulu=formerly@past-habit-with(dahulu) | S saya=i | V bermain=play-music | O seruling=flute | Tb setiap=every hari=day .
      also:
        - (S T) V O Tb
        - T (Tb S) V O
        - S V O Tb T
        - S T Tb V O
        - Tb S V O T
      not: dahulu > sebelum / digunakan / lepas @past-habit-with(dahulu)
    past-habits.2:
      say: T dahulu=formerly@past-habit-with(dahulu) | S Encik_Silva=mr-silva | V mereka_bentuk=design-verb | O enjin=engine [ untuk=for ] kapal=ship .
      also: S (T V-O)
      not: dahulu > sebelum / digunakan / lepas @past-habit-with(dahulu)
    past-habits.3:
      say: T dahulu=formerly@past-habit-with(dahulu) | S kita=we:kita | V [ selalu=often:selalu ] berenang=swim | P dekat=near air_terjun=waterfall .
      also: S (T V-P)
    past-habits.4:
      say: X [ adakah=QUESTION ] | T dahulu=formerly@past-habit-with(dahulu) | S puan=you:puan+POLITE | V mengumpul=collect | O poskad=postcard ?
      also:
        - X S (T V-O)
        - T , X S V O
    past-habits.5:
      say: T dahulu=formerly@past-habit-with(dahulu) | S ibu_bapa=parent saya=my | V tidak=not mengunci=lock | O pintu=door .
      also: S (T V-O)
      not: dahulu > sebelum / digunakan / lepas @past-habit-with(dahulu)
    start-stop-become.1:
      say: S Mia=mia | V [ sudah=already ] mula=start@start-stop-with(mula) | Vb [ pergi=go ] | P ke=to gim=gym .
      not: mula pergi > pergi mula @second-verb-follows / permulaan pergi / dimulakan pergi @start-stop-with(mula)
    start-stop-become.2:
      say: X [ adakah=QUESTION ] | S anak_perempuan=daughter awak=your | V [ sudah=already ] berhenti=stop-doing@start-stop-with(berhenti) | Vb batuk=cough | T [ pada=at:pada ] waktu_malam=night ?
      also: T , X S V Vb
    start-stop-become.3:
      say: S Nina=nina | V mahu=want | Vb menjadi=become@become-with(menjadi) | C penyelidik=researcher | T selepas=after tamat_pengajian=graduation .
      also: (T S) V Vb C
      not: menjadi > terjadi / ialah / berada @become-with(menjadi)
    start-stop-become.4:
      say: S saya=i | V berhenti=stop-doing@start-stop-with(berhenti) | Vb bercukur=shave | L2 kerana=because | S2 [ saya=i ] | V2 mahu=want [ menyimpan=keep ] | O2 janggut=beard .
      also: L2 S2 V2 O2 , S V Vb
      not: berhenti bercukur > bercukur berhenti @second-verb-follows / perhentian bercukur @start-stop-with(berhenti) / berhenti ke bercukur @word-not-needed(ke)
    start-stop-become.5:
      say: S iklim=climate | P di=at wilayah=region ini=this | V [ menjadi=become@become-with(menjadi) ] | C semakin=more:semakin kering=dry .
      also:
        - P , S V C
        - S V C P
        - iklim di wilayah ini semakin menjadi kering.
        - iklim wilayah ini menjadi semakin kering.
        - iklim wilayah ini semakin menjadi kering.
        - di wilayah ini, iklim semakin menjadi kering.
    story.1:
      say: T dahulu=formerly | S Encik_Silva=mr-silva | V selalu=often:selalu menari=dance | M dengan=with isterinya=wife+his | P di_tepi=next-to:di_tepi air_pancut=fountain .
    story.2:
      say: L2 selepas=after | S2 isterinya=wife+his>she | V2 meninggal_dunia=die , | S dia=he | V berhenti=stop-doing | Vb pergi=go | P ke_sana=there:ke_sana | L3 dan=and | V3 mula=start>become berasa=feel | C3 sunyi=lonely:sunyi .
      clauses: 3=main
    story.3:
      say: T pada=on:pada suatu=one:suatu hari_Ahad=sunday , | S Omar=omar | V membawanya=take-somewhere+he | P ke_sana=there:ke_sana | L2 dan=and | V2 mula=start memainkan=play-music:memainkan | O2 lagu=song kegemaran=favorite isteri=wife>her Encik_Silva=mr-silva .
      clauses: 2=main
    story.4:
      say: S anak_perempuan=daughter Omar=omar yang=LINKER kecil=small | V mencapai=grab | O tangan=hand Encik_Silva=mr-silva , | L2 lalu=and:lalu | S2 mereka=they | V2 menari=dance .
      clauses: 2=main
    story.5:
      say: T dahulu=formerly | S isteri=wife saya=my | X pun=also:pun | V selalu=often:selalu memijak=step-verb | O kaki=foot saya=my !
  questions:
    - Di manakah Encik Silva dan isterinya selalu menari dahulu? | Di tepi air pancut. | Di atas jambatan. | Di taman mereka.
    - Siapakah yang menari dengan Encik Silva sekarang? | Anak Omar. | Isteri Omar. | Ibu Omar.

the-news:
  title: Berita
  patterns:
    what-was-done:
      name: Menyatakan apa yang dilakukan terhadap sesuatu
      shape:
        - S V oleh …
        - S ditangkap P T
      notes: passive-with(ditangkap) agent-with(oleh)
    people-in-general:
      name: Menyatakan perbuatan orang secara umum
      shape:
        - orang V O
        - kita V O
      notes: people-in-general-with(orang) people-in-general-with(kita)
  sentences:
    what-was-done.1:
      say: S jambatan=bridge lama=old [ itu=DEFINITE ] | V [ telah=PAST ] dirosakkan=damage-verb+PASSIVE@passive-with(dirosakkan) | M [ oleh=by@agent-with(oleh) ] ribut=storm .
      also: jambatan lama telah dirosakkan oleh ribut itu.
      not: dirosakkan oleh > merosakkan oleh @form-needed(PASSIVE) / dirosakkan kepada / dirosakkan dari @agent-with(oleh)
    what-was-done.2:
      say: S dua=two [ orang=CLASSIFIER ] lelaki=man | V ditangkap=arrest+PASSIVE@passive-with(ditangkap) | P di=at sempadan=border | T semalam=yesterday .
      also:
        - (T S) V P
        - S V T P
        - P , S V T
        - T P , S V
        - P T , S V
    what-was-done.3:
      say: S perpustakaan=library [ itu=DEFINITE ] | V [ akan=FUTURE ] dibina=build+PASSIVE>rebuild@passive-with(dibina) semula=again:semula | T tahun=year depan=next .
      also: (T S) V
      not: dibina > membina / ialah bina @form-needed(PASSIVE) / ialah dibina @word-not-needed(ialah)
    what-was-done.4:
      say: S [ seekor=INDEFINITE+CLASSIFIER ] labah-labah=spider yang=LINKER jarang_ditemui=rare | V [ telah=PAST ] dijumpai=discover:menjumpai+PASSIVE@passive-with(dijumpai) | P di_dalam=in:di_dalam gua=cave .
      also: P , S V
    what-was-done.5:
      say: S kami=we | V tidak=not diberi=give+PASSIVE>warn@passive-with(diberi) amaran=warning>warn | M tentang=about risikonya=risk+DEFINITE .
      also: M , S V
      not: tidak diberi > diberi tidak @negation-before-verb / tidak ialah diberi @word-not-needed(ialah) / tidak menjadi diberi @word-not-needed(menjadi)
    people-in-general.1:
      say: P di=at India=india , | S orang=people@people-in-general-with(orang) | V memasak=cook | M dengan=with pelbagai=many:pelbagai+different [ jenis=kind ] rempah=spice .
      also:
        - S P V M
        - S V M P
        - orang India memasak dengan pelbagai jenis rempah.
      not: orang > setiap / sebuah / para @people-in-general-with(orang)
    people-in-general.2:
      say: S orang=people@people-in-general-with(orang) | V membazirkan=waste | O sangat=very>huge banyak=much>amount makanan=food .
      also:
        - orang sangat banyak membazirkan makanan.
        - orang membazirkan makanan sangat banyak.
        - orang membazirkan banyak sangat makanan.
        - orang banyak sangat membazirkan makanan.
      not: orang > para / setiap / seekor @people-in-general-with(orang)
    people-in-general.3:
      say: S kita=we:kita>one-general@people-in-general-with(kita) | V tidak=not patut=should mempercayai=believe:mempercayai | O setiap=every tajuk_berita=headline .
    people-in-general.4:
      say: M bagaimanakah=how+QUESTION | S orang=people@people-in-general-with(orang) | P di_sini=here | T biasanya=normally | V meraikan=celebrate | O perkahwinan=wedding:perkahwinan ?
      also:
        - M (S T) V O P
        - M T S P V O
        - P , M (S T) V O
        - T M S (P V-O)
        - M T P S V O
        - M P (S T) V O
    people-in-general.5:
      say: P di=at kampung=village pesisir=coastal , | S orang=people@people-in-general-with(orang) | T umumnya=generally | V makan=eat | O lebih=more banyak=much ikan=fish .
      also:
        - P , T S V O
        - (S-P T) V O
        - (S T) V O P
        - T , P S V O
        - di kampung pesisir, orang umumnya lebih banyak makan ikan.
        - orang di kampung pesisir umumnya lebih banyak makan ikan.
        - umumnya, orang di kampung pesisir lebih banyak makan ikan.
        - di kampung pesisir, umumnya orang lebih banyak makan ikan.
        - di kampung pesisir, orang umumnya makan ikan lebih banyak.
        - orang di kampung pesisir umumnya makan ikan lebih banyak.
        - umumnya, orang di kampung pesisir makan ikan lebih banyak.
        - orang kampung pesisir umumnya makan lebih banyak ikan.
      not: orang > para / setiap / siapa @people-in-general-with(orang)
    story.1:
      say: S orang=people | T jarang=rarely | V membaca=read | O artikel=article Leo=leo yang=LINKER serius=serious tentang=about ekonomi=economy .
    story.2:
      say: T suatu_hari=one-day , | S dia=he | V memanjat=climb | O pokok=tree | L2 untuk=for>so-that | V2 menyelamatkan=rescue | O2 seekor=INDEFINITE+CLASSIFIER burung_nuri=parrot | L3 dan=and | V3 tidak=not dapat=can:dapat turun=descend .
      clauses: 3=main
    story.3:
      say: S burung_nuri=parrot itu=DEFINITE | V terbang=fly | Vb pulang=return:pulang>home , | L2 tetapi=but | S2 Leo=leo | V2 diselamatkan=rescue+PASSIVE | M2 oleh=by ahli_bomba=firefighter .
      clauses: 2=main
    story.4:
      say: T keesokan=next:keesokan paginya=morning , | S gambarnya=photo+his | V dicetak=print+PASSIVE | P dalam=in setiap=every akhbar=newspaper .
    story.5:
      say: T selepas=after sepuluh=ten tahun=year , | Tb akhirnya=finally | S saya=i | V menjadi=become>be | C selebriti=celebrity !
  questions:
    - Artikel Leo tentang apa? | Ekonomi. | Haiwan liar. | Orang terkenal.
    - Apakah yang terjadi kepada burung nuri itu? | Terbang pulang. | Ditangkap oleh ahli bomba. | Tinggal di atas pokok.

guessing:
  title: Meneka
  patterns:
    what-may-be:
      name: Menyatakan kemungkinan
      shape:
        - S mungkin V
        - mungkin S V
      notes: possibility-with(mungkin)
    must-or-seems:
      name: Menyatakan kepastian atau tanggapan
      shape:
        - S pasti C
        - S kelihatan C
      notes: deduction-with(pasti) seeming-with(kelihatan)
  sentences:
    what-may-be.1:
      say: S kunci=key [ itu=DEFINITE ] | X mungkin=may@possibility-with(mungkin) | V [ ada=be:ada ] | P di_dalam=in:di_dalam beg_galas=backpack awak=your .
      also: X S V P
      not: mungkin > memungkinkan @possibility-with(mungkin) / mungkin ke @word-not-needed(ke) / ialah mungkin @word-not-needed(ialah)
    what-may-be.2:
      say: S puan=you:puan+POLITE | X mungkin=may@possibility-with(mungkin) | V mengalami=suffer>have | O jangkitan=infection ringan=mild .
      also: X S V O
      not: mungkin mengalami > mengalami mungkin @adverb-before-verb / memungkinkan mengalami @possibility-with(mungkin) / ialah mungkin mengalami @word-not-needed(ialah)
    what-may-be.3:
      say: X mungkin=may@possibility-with(mungkin) | V [ akan=FUTURE ] ada=exist | S ribut_salji=snowstorm | T malam_ini=tonight .
      also: (T X) V S
    what-may-be.4:
      say: V jangan=not:jangan+IMPERATIVE makan=eat | O cendawan=mushroom itu=that | L2 kerana=because | S2 [ ia=it>they ] | X2 mungkin=may@possibility-with(mungkin) | C2 beracun=poisonous .
      also:
        - V O L2 X2 S2 C2
        - L2 (S2 X2) C2 , V O
        - V O , (S2 X2) C2 ~L2
    what-may-be.5:
      say: S kita=we:kita | X mungkin=may@word-before-word(mungkin,tidak) | V tidak=not sampai=reach | P [ di=at ] pelabuhan=harbor | T sebelum=before matahari_terbenam=sunset .
      also:
        - X S V P T
        - T , (S X) V P
      not: mungkin tidak > memungkinkan tidak @possibility-with(mungkin) / mungkin jangan / mungkin tanpa @negation-with(tidak)
    must-or-seems.1:
      say: S puan=you:puan+POLITE | X pasti=must-deduction@deduction-with(pasti) | C sangat=very bangga=proud | M dengan=with anak_perempuan=daughter puan=your:puan .
      also:
        - X S C M
        - puan pasti bangga sangat dengan anak perempuan puan.
        - pasti puan bangga sangat dengan anak perempuan puan.
      not: pasti > memastikan / kepastian / pastikan @deduction-with(pasti)
    must-or-seems.2:
      say: S Puan_Novak=ms-novak | V kelihatan=seem@seeming-with(kelihatan) | C berpuas_hati=satisfied | M dengan=with kemajuan=progress saya=my .
      also: V S C M
      not: kelihatan > melihat / penglihatan / memperlihatkan @seeming-with(kelihatan)
    must-or-seems.3:
      say: X pasti=must-deduction@deduction-with(pasti) | V ada=exist | S kesilapan=mistake | P dalam=in pengiraan=calculation ini=this .
      also:
        - P X V S
        - X P V S
        - pengiraan ini pasti ada kesilapan.
    must-or-seems.4:
      say: S harga=price | P di=at hotel=hotel ini=this | V kelihatan=seem@seeming-with(kelihatan) | C berpatutan=reasonable .
      also:
        - P , S V C
        - S V C P
        - harga hotel ini kelihatan berpatutan.
      not: kelihatan > melihat / penglihatan / memperlihatkan @seeming-with(kelihatan)
    must-or-seems.5:
      say: S gelang=bracelet ini=this | C sangat=very murah=cheap , | L2 [ jadi=so ] | S2 [ ia=it ] | X2 pasti=must-deduction@deduction-with(pasti) | C2 palsu=fake .
      clauses: 2=main
      also:
        - S C , L2 X2 S2 C2
        - gelang ini murah sangat, jadi ia pasti palsu.
        - gelang ini murah sangat, jadi pasti ia palsu.
    story.1:
      say: S Sara=sara | V pulang=return:pulang>come | P ke=to rumah=home | L2 dan=and | V2 menemui=find | O2 suatu=INDEFINITE benda=object hitam=black yang=LINKER pelik=strange | P2 di_atas=on:di_atas meja=table .
      clauses: 2=main
    story.2:
      say: S dia=she | V menyangka=think:menyangka | S2 benda=object>it itu=that | X2 mungkin=may | C2 batu=rock | M2 untuk=for pelajaran=lesson Omar=omar tentang=about gunung_berapi=volcano .
      clauses: 2=O
    story.3:
      say: S benda=object ini=this | X pasti=must-deduction | V berusia=old:berusia | C sejuta=one+million tahun=year !
    story.4:
      say: S Omar=omar | V kelihatan=seem | C malu=embarrassed | L2 dan=and | M2 senyap-senyap=quietly:senyap-senyap | V2 meletakkan=put | O2 sebatang=INDEFINITE+CLASSIFIER lilin=candle | P2 di_atasnya=on:di_atas+it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V menciumnya=kiss+he | L2 dan=and | M2 dengan_berani=bravely | V2 makan=eat | O2 sepotong=one+piece kek=cake hari_jadinya=birthday+her .
      clauses: 2=main
  questions:
    - Sara menyangka benda itu apa? | Batu. | Topi. | Mainan.
    - Apakah benda itu sebenarnya? | Kek. | Lampu. | Sebuku roti.

obstacles:
  title: Halangan
  patterns:
    too-or-enough:
      name: Terlalu dan cukup
      shape:
        - S terlalu C untuk …
        - S cukup C untuk V
      notes: too-much-with(terlalu) enough-with(cukup)
    against-expectation:
      name: Menyatakan sesuatu yang tetap benar
      shape:
        - walaupun S C , S tetap V
        - S V walaupun S V
      notes: although-with(walaupun)
  sentences:
    too-or-enough.1:
      say: S jalan=street ini=this | C terlalu=too@too-much-with(terlalu) sempit=narrow | M untuk=for bas=bus .
      also: M , S C
      not: terlalu sempit > sempit terlalu @word-before-word(terlalu,sempit) / terlalu banyak sempit @word-not-needed(banyak) / melalui sempit @too-much-with(terlalu)
    too-or-enough.2:
      say: S pisau=knife [ itu=DEFINITE ] | X tidak=not | C cukup=enough@enough-with(cukup) tajam=sharp | V2 untuk=for memotong=cut | O2 nanas=pineapple [ itu=DEFINITE ] .
      also: V2 O2 , S X C
      not: cukup tajam > tajam cukup @word-before-word(cukup,tajam) / mencukupi tajam @enough-with(cukup) / cukup banyak tajam @word-not-needed(banyak)
    too-or-enough.3:
      say: S saya=i | X tidak=not | C cukup=enough@enough-with(cukup) sabar=patience:sabar | V2 [ untuk=for ] bermain=play | O2 catur=chess .
      also: V2 O2 , S X C
    too-or-enough.4:
      say: V [ ada=exist ] | S terlalu=too@too-much-with(terlalu) banyak=much plastik=plastic | P di=at lautan=ocean .
      also:
        - P V S
        - plastik di lautan terlalu banyak.
        - plastik terlalu banyak di lautan.
        - di lautan, plastik terlalu banyak.
      not: terlalu banyak > banyak terlalu @word-before-word(terlalu,banyak) / terlalu ramai @word-for-this-sense(banyak,ramai) / terlalu @word-needed(banyak)
    too-or-enough.5:
      say: X [ adakah=QUESTION ] | S anak_lelaki=son puan=your:puan+POLITE | C [ sudah=already ] cukup=enough@enough-with(cukup) besar=big>old | V2 untuk=for mengembara=travel | M2 seorang_diri=alone ?
    against-expectation.1:
      say: L2 walaupun=although@although-with(walaupun) | S2 denai=path [ itu=DEFINITE ] | C2 curam=steep , | S kami=we | V [ tetap=nevertheless:tetap ] sampai=reach | P ke=to puncak=top .
      also:
        - S V P L2 S2 C2
        - walaupun denai curam, kami tetap sampai ke puncak itu.
        - kami tetap sampai ke puncak itu walaupun denai curam.
      not: walaupun > mahupun / ataupun / bahawa @although-with(walaupun)
    against-expectation.2:
      say: L2 walaupun=although@although-with(walaupun) | S2 [ dia=she ] | C2 berbakat=talented , | S dia=she | C kurang=less>not+much yakin_diri=confidence:yakin_diri .
      also:
        - S C L2 S2 C2
        - S , L2 C2 , C
      not: walaupun > mahupun / ataupun / supaya @although-with(walaupun)
    against-expectation.3:
      say: S saya=i | V mencintai=love | O kerjaya=profession [ saya=my ] | L2 walaupun=although@although-with(walaupun) | S2 [ ia=it ] | T2 sering=often | C2 penuh_tekanan=stressful .
      also: L2 S2 T2 C2 , S V O
    against-expectation.4:
      say: L2 walaupun=although@although-with(walaupun) | S2 [ mereka=they ] | T2 sering=often | V2 bertengkar=argue , | S mereka=they | V saling=each-other menghormati=respect-verb .
      also:
        - S V L2 S2 T2 V2
        - S , L2 T2 V2 , V
    against-expectation.5:
      say: S dia=he | V [ dapat=can:dapat ] mengecam=recognize | O saya=i | L2 walaupun=although@although-with(walaupun) | S2 saya=i | V2 memakai=wear | O2 topi_keledar=helmet .
      also: L2 S2 V2 O2 , S V O
      not: walaupun > mahupun / daripada / oleh @although-with(walaupun)
    story.1:
      say: S restoran=restaurant Tom=tom | C terlalu=too kecil=small | M untuk=for majlis=party hari_jadi=birthday Nina=nina .
    story.2:
      say: L2 walaupun=although | S2 makanannya=food+his | C2 cukup=enough | M2 untuk=for semua_orang=everyone , | S dia=he | X hanya=only | V mempunyai=have | O dua_belas=twelve buah=CLASSIFIER kerusi=chair .
    story.3:
      say: L2 walaupun=although | S2 Encik_Silva=mr-silva | V2 benci=hate | O2 akan=OBJECT muzik=music yang=LINKER kuat=loud , | S dia=he | M dengan_murah_hati=generously | V menawarkan=offer | O tamannya=garden+his .
    story.4:
      say: T pada=at:pada tengah_malam=midnight , | S para=PLURAL pelajar=student | C terlalu=too letih=tired | V2 untuk=for menari=dance , | L3 dan=and | S3 muzik=music | V3 pun=EMPHASIS berhenti=stop .
      clauses: 3=main
    story.5:
      say: X@response-first tolonglah=please , | C satu=one lagu=song lagi=more:lagi sahaja=only:sahaja , | L2 dan=and | V2 kuatkan=loud+CAUSATIVE+IMPERATIVE>loudly | M2 sedikit=a-little !
      clauses: 2=main
  questions:
    - Apakah yang tidak cukup di restoran Tom? | Kerusi. | Makanan. | Pinggan.
    - Siapakah yang mahu muzik diteruskan pada tengah malam? | Encik Silva. | Nina. | Para pelajar.
