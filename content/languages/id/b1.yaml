people-and-things:
  title: Orang dan benda
  patterns:
    one-who-does:
      name: Menjelaskan orang atau benda lewat tindakannya
      shape:
        - S V O yang V …
        - S yang V … itu C
      notes: relative-with(yang) relative-after-noun
      forms: wanita itu → wanita yang tinggal di sini itu
    thing-acted-on:
      name: Menjelaskan sesuatu lewat tindakan terhadapnya
      shape:
        - … yang di-+V E
        - … yang saya V
      notes: relative-with(yang) object-voice doer-before-verb
      forms:
        - Tom memanggang pai → pai yang dipanggang Tom
        - kamu membeli buku → buku yang kamu beli
  sentences:
    one-who-does.1:
      say: S saya=i | V kenal=know-person | O [ seorang=INDEFINITE ] montir=mechanic | S2 yang=RELATIVE@relative-with(yang) | V2 memperbaiki=repair | O2 sepeda_motor=motorcycle tua=old .
      clauses: 2=in-O
      not: yang > siapa @word-for-this-sense(yang,siapa) / bahwa @word-for-this-sense(yang,bahwa) / yang dia @word-not-needed(dia)
    one-who-does.2:
      say: S wanita=woman | S2 yang=RELATIVE@relative-with(yang) | V2 [ tinggal=live ] | P2 di_lantai_atas=upstairs | V adalah=be | C [ seorang=INDEFINITE ] arsitek=architect .
      clauses: 2=in-S
      also:
        - S S2 V2 P2 C ~V
        - wanita di lantai atas adalah seorang arsitek.
        - wanita di lantai atas seorang arsitek.
        - wanita yang tinggal di lantai atas, dia seorang arsitek.
      not: wanita yang > yang wanita @relative-after-noun / wanita siapa @word-for-this-sense(yang,siapa) / wanita yang dia @word-not-needed(dia)
    one-who-does.3:
      say: X [ apakah=QUESTION ] | S ini=this | C feri=ferry | S2 [ yang=RELATIVE@relative-with(yang) ] | V2 menuju=go:menuju | P2 ke=to pulau=island [ itu=that>DEFINITE ] ?
      clauses: 2=in-C
      also:
        - X S C S2 P2 ~V2
        - apakah feri ini yang menuju ke pulau itu?
        - apakah ini feri yang menuju pulau itu?
        - apakah feri ini yang menuju pulau itu?
        - apakah feri ini yang ke pulau itu?
        - apakah ini feri ke pulau itu?
    one-who-does.4:
      say: S kami=we:kami+EXCLUSIVE | V perlu=need | O relawan=volunteer | S2 yang=RELATIVE@relative-with(yang) | M2 lancar=fluently:lancar | V2 berbicara=speak | O2 dua=two bahasa=language .
      clauses: 2=in-O
      also:
        - S V O S2 V2 (M2 O2)
        - S V O S2 M2 O2 ~V2
      not: yang > siapa @word-for-this-sense(yang,siapa) / yang mereka @word-not-needed(mereka) / apa @word-for-this-sense(yang,apa)
    one-who-does.5:
      say: S tetangga=neighbor saya=i>my | V punya=have | O [ seekor=INDEFINITE ] anak_anjing=puppy | S2 yang=RELATIVE@relative-with(yang) | V2 menggonggong=bark | T2 sepanjang=throughout>all malam=night .
      clauses: 2=in-O
      also:
        - S V O S2 T2 V2
        - anak anjing tetangga saya menggonggong sepanjang malam.
    thing-acted-on.1:
      say: S pai=pie | S2 yang=RELATIVE | V2 dipanggang=bake+PASSIVE@object-voice | E2@doer-after-verb Tom=tom | C enak=delicious [ sekali=very:sekali ] .
      clauses: 2=in-S
      also: C S S2 V2 E2
      not: dipanggang Tom > Tom memanggang / memanggang Tom @form-needed(PASSIVE) / Tom dipanggang @doer-after-verb
    thing-acted-on.2:
      say: S saya=i | V tidak=not bisa=can membuka=open | O dokumen=document | S2 yang=RELATIVE | E2 Ibu=mother>you | V2 kirim=send+OBJECT_VOICE@object-voice .
      clauses: 2=in-O
      not: Ibu kirim > Ibu mengirim / Ibu dikirim @form-needed(OBJECT_VOICE) / kirim Ibu @doer-before-verb
      also: saya tidak bisa membuka dokumen yang dikirim Ibu.
    thing-acted-on.3:
      say: S Sara=sara | V [ sedang=PROGRESSIVE ] memakai=wear | O kalung=necklace | S2 yang=RELATIVE | V2 diberikan=give:memberikan+PASSIVE@object-voice | E2@doer-after-verb Omar=omar | R2 [ kepadanya=to:kepada+she ] .
      clauses: 2=in-O
    thing-acted-on.4:
      say: S akuntan=accountant | S2 yang=RELATIVE | E2 kita=we:kita+INCLUSIVE | V2 pekerjakan=hire+OBJECT_VOICE@object-voice | C sangat=very andal=reliable .
      clauses: 2=in-S
    thing-acted-on.5:
      say: C mana=where:mana | S oleh-oleh=souvenir | S2 yang=RELATIVE | E2 kamu=you | V2 beli=buy+OBJECT_VOICE@object-voice ?
      clauses: 2=in-S
      also: S S2 E2 V2 C
      not: kamu beli > kamu membeli / kamu pembeli @form-needed(OBJECT_VOICE) / beli kamu @doer-before-verb
    story.1:
      say: S Mia=mia | V tidak=not bisa=can menemukan=find | O sarung_tangan=glove | S2 yang=RELATIVE | V2 dirajutnya=knit+PASSIVE+she | T2 musim_dingin=winter lalu=last-previous .
      clauses: 2=in-O
    story.2:
      say: S dia=she | V bertanya=ask | R kepada=to:kepada Pak_Silva=mr-silva , | X@aside-after-phrase tetangga=neighbor | S2 yang=RELATIVE | V2 memperhatikan=notice:memperhatikan | O2 segalanya=everything:segalanya .
      clauses: 2=in-X
    story.3:
      say: S saya=i | V kenal=know-person | O pencuri=thief | S2 yang=RELATIVE | V2 suka=like>HABITUAL mengambil=take>steal | O2 barang=thing:barang lembut=soft dan=and hangat=warm .
      clauses: 2=in-O
    story.4:
      say: P di=in ruang_bawah_tanahnya=basement+his , | S tiga=three anak_kucing=kitten mungil=tiny | V sedang=PROGRESSIVE tidur=sleep | Pb di_atas=on sarung_tangan=glove itu=that>DEFINITE .
    story.5:
      say: S Mia=mia | V memaafkan=forgive | O induk=mother:induk mereka=they>their | L2 dan=and | V2 membawakannya=bring:membawakan+she | O2 syal=scarf | X2@particle-last(juga) juga=also .
      clauses: 2=main
  questions:
    - Di mana sarung tangan itu? | Di ruang bawah tanah. | Di kebun. | Di bawah tempat tidur.
    - Apa yang dibawakan Mia untuk induk kucing itu? | Syal. | Susu. | Bantal.

arrangements:
  title: Mengatur rencana
  patterns:
    real-condition:
      name: Menyatakan syarat dan akibatnya
      shape:
        - kalau S V , S akan V
        - S V jika S V
      notes: condition-with(kalau) condition-with(jika) future-with(akan)
    exception-or-requirement:
      name: Menyebutkan satu-satunya pengecualian atau syarat
      shape:
        - S tidak akan V kecuali kalau S V
        - S V asalkan S V
      notes: unless-with(kecuali) as-long-as-with(asalkan)
  sentences:
    real-condition.1:
      say: L2 kalau=if@condition-with(kalau) | T2 besok=tomorrow | V2 hujan=rain-verb , | S kita=we:kita+INCLUSIVE | V [ akan=FUTURE ] membatalkan=cancel | O pikniknya=picnic+DEFINITE .
      also:
        - L2 V2 T2 , S V O
        - S V O L2 (T2 V2)
        - T2 L2 V2 , S V O
        - T2 S V O L2 V2
      not: kalau besok hujan > besok hujan kalau @linker-first / apakah besok hujan @word-for-this-sense(kalau,apakah) / kalau besok dia hujan @impersonal-no-subject
    real-condition.2:
      say: L2 jika=if:jika@condition-with(jika) | S2 [ Anda=you:Anda+POLITE ] | V2 mendaftar=register | T2 hari_ini=today , | S Anda=you:Anda+POLITE | V [ akan=FUTURE ] mendapat=get | O diskon=discount .
      also:
        - L2 (T2 S2) V2 , S V O
        - S V O L2 (T2 S2-V2)
        - S V O L2 S2 T2 V2
    real-condition.3:
      say: T segera=immediately | V telepon=call+IMPERATIVE | O saya=i | L2 kalau=if@condition-with(kalau) | S2 nyerinya=pain+DEFINITE | V2 bertambah=grow>become | C2 parah=bad:parah .
      also:
        - V O T L2 S2 V2 C2
        - L2 S2 V2 C2 , (T V-O)
      not: kalau > apakah @word-for-this-sense(kalau,apakah) / kapan @word-for-this-sense(kalau,kapan) / kalau bahwa @word-not-needed(bahwa)
    real-condition.4:
      say: L2 kalau=if@condition-with(kalau) | S2 Leo=leo | V2 mendapat=get | O2 visanya=visa+his , | S dia=he | V [ akan=FUTURE ] terbang=fly | P ke=to India=india .
      also:
        - Leo akan terbang ke India kalau dia mendapat visanya.
        - Leo akan terbang ke India kalau mendapat visanya.
        - kalau mendapat visanya, Leo akan terbang ke India.
        - kalau dia mendapat visanya, Leo akan terbang ke India.
        - Leo, kalau mendapat visanya, akan terbang ke India.
      not: akan terbang > terbang akan @marker-before-verb(akan) / akan untuk terbang @word-not-needed(untuk) / adalah terbang @future-with(akan)
    real-condition.5:
      say: X [ apakah=QUESTION ] | S saya=i | V bisa=can mendapat=get | O pengembalian_uang=refund | L2 kalau=if@condition-with(kalau) | S2 sandalnya=sandal+DEFINITE | C2 tidak=not pas=fit ?
      also:
        - L2 S2 C2 , X S V O
        - X L2 S2 C2 S V O
        - apakah bisa saya mendapat pengembalian uang kalau sandalnya tidak pas?
        - X V O L2 S2 C2 ~S
        - L2 S2 C2 , X V O ~S
    exception-or-requirement.1:
      say: S aku=i:aku+FAMILIAR | V tidak=not [ akan=FUTURE ] meneleponmu=call+you | L2 kecuali=unless@unless-with(kecuali) [ kalau=if ] | C2 mendesak=urgent .
      also: L2 C2 , S V
      not: kecuali kalau > kalau kecuali @word-before-word(kecuali,kalau) / tanpa kalau @unless-with(kecuali) / kecuali apakah @word-for-this-sense(kalau,apakah)
    exception-or-requirement.2:
      say: S kamu=you | V boleh=may-allowed meminjam=borrow | O mobil_vanku=van+my | L2 asalkan=as-long-as@as-long-as-with(asalkan) | S2 [ kamu=you ] | V2 menyetir=drive | M2 [ dengan=with>ADVERBIAL ] hati-hati=carefully .
      also:
        - L2 S2 (V2 M2) , S V O
        - S V O L2 S2 M2 V2
        - V O L2 S2 V2 M2 ~S
        - S V O L2 S2 M2 ~V2
      not: asalkan > berasal @word-for-this-sense(asalkan,berasal) / asalkan untuk @word-not-needed(untuk) / asalkan yang @word-not-needed(yang)
    exception-or-requirement.3:
      say: S kita=we:kita+INCLUSIVE | V tidak=not [ akan=FUTURE ] mendapat=get | O meja=table | L2 kecuali=unless@unless-with(kecuali) [ kalau=if ] | S2 [ kita=we:kita+INCLUSIVE ] | V2 punya=have | O2 reservasi=reservation .
      also: L2 S2 V2 O2 , S V O
    exception-or-requirement.4:
      say: S hostel=hostel mana_pun=any@word-after-noun(mana_pun) | C boleh=fine-acceptable | L2 asalkan=as-long-as@as-long-as-with(asalkan) | C2 bersih=clean .
      also:
        - L2 C2 , S C
        - S , L2 C2 , C
        - C S L2 C2
      not: asalkan bersih > bersih asalkan @linker-first / asalkan adalah bersih @no-verb-be / berasal bersih @word-for-this-sense(asalkan,berasal)
    exception-or-requirement.5:
      say: S orkestra=orchestra [ itu=that>DEFINITE ] | V [ akan=FUTURE ] bermain=play-music | P di_luar_ruangan=outdoors | L2 kecuali=unless@unless-with(kecuali) [ jika=if:jika ] | V2 [ ada=exist ] | S2 badai=storm .
      also: L2 V2 S2 , S V P
    story.1:
      say: L2 kalau=if | S2 kamu=you | V2 menjaga_anakku=babysit+my | T2 hari=day Sabtu=saturday , | S aku=i:aku+FAMILIAR | V akan=FUTURE memasak=cook | O makan_malam=dinner | R untukmu=for+you .
    story.2:
      say: S Nina=nina | V ragu=hesitate | L2 karena=because | T2 masih=still | V2 ingat=remember | O2 sup=soup kubis=cabbage Omar=omar>his yang=RELATIVE mengerikan=horrible .
    story.3:
      say: S aku=i:aku+FAMILIAR dan=and Sara=sara | V akan=FUTURE melewatkan=miss-event | O konser=concert jaz=jazz itu=that>DEFINITE | L2 kecuali=unless kalau=if | S2 kamu=you | V2 membantu=help .
    story.4:
      say: S aku=i:aku+FAMILIAR | V akan=FUTURE datang=come | L2 asalkan=as-long-as | S2 kamu=you | V2 berjanji=promise | V2b tidak=not memasak=cook !
    story.5:
      say: T pada=on:pada hari=day Sabtu=saturday | S Omar=omar | V memesan=order | O piza=pizza , | L2 dan=and | S2 putrinya=daughter+his | V2 berterima_kasih=thank | R2 kepada=to:kepada Nina=nina | M2 dengan_tulus=warmly:dengan_tulus .
      clauses: 2=main
  questions:
    - Omar dan Sara ingin pergi ke mana? | Ke konser. | Ke pesta pernikahan. | Ke restoran.
    - Omar harus berjanji apa? | Tidak memasak. | Tidak terlambat. | Tidak bernyanyi.

what-happened:
  title: Apa yang terjadi
  patterns:
    background-and-event:
      name: Menyatakan apa yang sedang berlangsung saat sesuatu terjadi
      shape:
        - S sedang V ketika S V
        - saat S sedang V , S V
      notes: progressive-with(sedang) when-with(ketika) time-from-context
    before-after-doing:
      name: Menyatakan tindakan sebelum atau sesudah tindakan lain
      shape:
        - S V sebelum V O
        - setelah V O , S V
      notes: before-with(sebelum) after-with(setelah) shared-subject
  sentences:
    background-and-event.1:
      say: S saya=i | V [ sedang=PROGRESSIVE@progressive-with(sedang) ] menyetrika=iron-verb | O kemeja=shirt | L2 ketika=when-link@when-with(ketika) | S2 telepon=phone | V2 berbunyi=ring-verb .
      also:
        - L2 S2 V2 , S V O
        - ketika saya sedang menyetrika kemeja, telepon berbunyi.
        - telepon berbunyi ketika saya sedang menyetrika kemeja.
        - ketika sedang menyetrika kemeja, telepon saya berbunyi.
      not: sedang menyetrika > menyetrika sedang @marker-before-verb(sedang) / adalah menyetrika @progressive-with(sedang) / sedang disetrika @form-needed(ACTOR_VOICE)
    background-and-event.2:
      say: S pergelangan_tangan=wrist Nina=nina | V cedera=hurt-injure | L2 saat=while@when-with(saat) | S2 [ dia=she ] | V2 [ sedang=PROGRESSIVE@progressive-with(sedang) ] bermain=play | O2 tenis=tennis .
      also:
        - L2 S2 V2 O2 , S V
        - Nina cedera pergelangan tangan saat dia sedang bermain tenis.
        - saat dia sedang bermain tenis, Nina cedera pergelangan tangan.
        - saat Nina sedang bermain tenis, dia cedera pergelangan tangan.
        - Nina sedang bermain tenis saat pergelangan tangan dia cedera.
    background-and-event.3:
      say: S kami=we:kami+EXCLUSIVE | V [ sedang=PROGRESSIVE@progressive-with(sedang) ] menyeberangi=cross | O jembatan=bridge | L2 ketika=when-link | S2 mesinnya=engine+DEFINITE | V2 mati=die:mati>stop .
      also:
        - L2 S2 V2 , S V O
        - ketika kami sedang menyeberangi jembatan, mesinnya mati.
        - mesinnya mati ketika kami sedang menyeberangi jembatan.
        - ketika sedang menyeberangi jembatan, mesinnya mati.
      not: ketika > kapan @word-for-this-sense(ketika,kapan) / sambil @word-for-this-sense(ketika,sambil) / ketika yang @word-not-needed(yang)
    background-and-event.4:
      say: L2 saat=while@when-with(saat) | S2 semua_orang=everyone | V2 [ sedang=PROGRESSIVE@progressive-with(sedang) ] tidur=sleep , | S [ seorang=INDEFINITE ] maling=burglar | V masuk=enter | P [ ke=to ] rumah=house .
      also:
        - S V P L2 S2 V2
        - semua orang sedang tidur saat seorang maling masuk ke rumah.
        - L2 S V P , S2 V2
      not: saat > sambil @word-for-this-sense(saat,sambil) / kapan @word-for-this-sense(saat,kapan) / saat bahwa @word-not-needed(bahwa)
    background-and-event.5:
      say: S Bapak=father:bapak>you | V sedang=PROGRESSIVE@progressive-with(sedang) [ melakukan=do ] | O apa=what | L2 ketika=when-link | V2 mendengar=hear | O2 ledakan=explosion [ itu=that>DEFINITE ] ?
      also:
        - L2 V2 O2 , S V O
        - V O S L2 V2 O2
        - ketika Bapak mendengar ledakan itu, sedang melakukan apa?
        - sedang melakukan apa ketika Bapak mendengar ledakan itu?
        - L2 V2 O2 , V O S
    before-after-doing.1:
      say: V cuci=wash+IMPERATIVE | O tanganmu=hand+your | L2 sebelum=before@before-with(sebelum) | V2 menyentuh=touch | O2 lukanya=wound+DEFINITE .
      also: L2 V2 O2 , V O
      not: sebelum > belum @word-for-this-sense(sebelum,belum) / sebelumnya @word-for-this-sense(sebelum,sebelumnya) / sebelum untuk @word-not-needed(untuk)
    before-after-doing.2:
      say: L2 setelah=after@after-with(setelah) | V2 membongkar=unpack | O2 kopernya=suitcase+her , | S Mia=mia | V tidur_siang=nap | T@duration-after-verb sebentar=short:sebentar .
      also:
        - S V T L2 V2 O2
        - S , L2 V2 O2 , V T
      notes: shared-subject
      not: setelah > telah @word-for-this-sense(setelah,telah) / belakang @word-for-this-sense(setelah,belakang) / setelah untuk @word-not-needed(untuk)
    before-after-doing.3:
      say: S saya=i | T selalu=always | V memeriksa=check | O prakiraan_cuaca=forecast | L2 sebelum=before@before-with(sebelum) | V2 [ pergi=go ] memancing=fish-verb .
      also:
        - L2 V2 , S T V O
        - S , L2 V2 , T V O
    before-after-doing.4:
      say: L2 setelah=after@after-with(setelah) | S2 menteganya=butter+DEFINITE | V2 meleleh=melt , | V tambahkan=add+IMPERATIVE | O bahan-bahan=ingredient+PLURAL [ yang=RELATIVE ] lain=other .
      also: V O L2 S2 V2
    before-after-doing.5:
      say: S mereka=they | V membahas=discuss | O perjanjian=agreement [ itu=that>DEFINITE ] | L2 sebelum=before@before-with(sebelum) | V2 menandatanganinya=sign+it .
      also:
        - L2 V2 , S V O
        - S , L2 V2 , V O
      not: sebelum menandatanganinya > menandatanganinya sebelum @linker-first / depan menandatanganinya @word-for-this-sense(sebelum,depan) / sebelum dari menandatanganinya @word-not-needed(dari)
    story.1:
      say: S Leo=leo | V sedang=PROGRESSIVE menunggu=wait | P di=at bandara=airport | M bersama=with:bersama Mia=mia | L2 ketika=when-link | S2 dia=he | V2 menyadari=notice | O2 suatu=INDEFINITE masalah=problem .
    story.2:
      say: L2 sebelum=before | V2 berangkat=leave | P2 dari=from rumah=home , | S aku=i:aku+FAMILIAR | V menaruh=put | O pasporku=passport+my | P di=in tempat=place yang=RELATIVE aman=safe , | L3 tapi=but:tapi | P3 di_mana=where ?
      clauses: 3=main
    story.3:
      say: L2 setelah=after | V2 menggeledah=search-through | O2 semua=all barang_bawaan=luggage Leo=leo>his , | S Mia=mia | V menghela_napas=sigh | L3 dan=and | V3 duduk=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V sedang=PROGRESSIVE menelepon=call | O taksi=taxi | L2 ketika=when-link | S2 Mia=mia>she | M2 tiba-tiba=suddenly | V2 terkikik=giggle .
    story.5:
      say: C apa=what | S2 yang=RELATIVE | E2 kamu=you | V2 pegang=hold+OBJECT_VOICE | P2 di=in tanganmu=hand+your yang_satunya=other:yang_satunya ?
      clauses: 2=S
  questions:
    - Di mana paspor itu? | Di tangan Leo. | Di dalam barang bawaan Leo. | Di rumah Leo.
    - Leo sedang apa ketika Mia terkikik? | Menelepon taksi. | Membeli tiket. | Membuka koper.

goals:
  title: Tujuan
  patterns:
    own-purpose:
      name: Menyatakan tujuan suatu tindakan
      shape:
        - S V untuk V O
        - untuk V O , S V
      notes: purpose-with(untuk) shared-subject
    purpose-for-others:
      name: Melakukan sesuatu demi orang lain
      shape:
        - S V supaya S bisa V
        - S V agar S tidak V
      notes: purpose-for-other-with(supaya) purpose-for-other-with(agar)
  sentences:
    own-purpose.1:
      say: S Tom=tom | V [ sedang=PROGRESSIVE ] menabung=save-money | L2 untuk=so-that:untuk@purpose-with(untuk) | V2 membuka=open | O2 restoran=restaurant .
      also: L2 V2 O2 , S V
      not: untuk > ke / kepada @purpose-with(untuk) / bagi @word-for-this-sense(untuk,bagi)
    own-purpose.2:
      say: S saya=i | V berlatih=practice-verb>do | O yoga=yoga | L2 untuk=so-that:untuk@purpose-with(untuk) | V2 mengurangi=reduce | O2 stres=stress .
      also: L2 V2 O2 , S V O
      not: untuk mengurangi > ke mengurangi @purpose-with(untuk) / mengurangi untuk @linker-first / untuk berkurang @transitive-pair(berkurang,mengurangi)
    own-purpose.3:
      say: S Nina=nina | V belajar=study | M [ dengan=with>ADVERBIAL ] giat=hard-adv | L2 untuk=so-that:untuk@purpose-with(untuk) | V2 mendapat=get | O2 beasiswa=scholarship .
      also:
        - L2 V2 O2 , S (V M)
        - S M V L2 V2 O2
        - M S V L2 V2 O2
        - L2 V2 O2 , M S V
    own-purpose.4:
      say: S kami=we:kami+EXCLUSIVE | V mendaki=climb:mendaki | O bukit=hill | L2 untuk=so-that:untuk@purpose-with(untuk) | V2 melihat=see>watch | O2 matahari_terbit=sunrise .
      also:
        - L2 V2 O2 , S V O
        - kami mendaki ke bukit untuk melihat matahari terbit.
        - untuk melihat matahari terbit, kami mendaki ke bukit.
      not: untuk melihat > ke melihat / bahwa melihat @purpose-with(untuk) / untuk terlihat @form-needed(ACTOR_VOICE)
    own-purpose.5:
      say: X [ silakan=please:silakan ] | V tekan=press+IMPERATIVE | O tombol=button hijau=green | L2 untuk=so-that:untuk@purpose-with(untuk) | V2 mengonfirmasi=confirm | O2 pembayaran=payment .
      also: L2 V2 O2 , X V O
    purpose-for-others.1:
      say: X [ tolong=please ] | V bicara=speak+IMPERATIVE | M perlahan=slowly | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 saya=i | V2 bisa=can menerjemahkan=translate | O2 semuanya=everything .
      also:
        - L2 S2 V2 O2 , X V M
        - V M , X , L2 S2 V2 O2
      not: supaya > bahwa / kepada @purpose-for-other-with(supaya) / supaya yang @word-not-needed(yang)
    purpose-for-others.2:
      say: S Omar=omar | V menutup=close | O tirai=curtain | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 Sara=sara | V2 [ bisa=can ] tidur=sleep .
      also: L2 S2 V2 , S V O
      not: supaya Sara bisa tidur > Sara bisa tidur supaya @linker-first / supaya Sara tidur bisa @helper-before-verb / bagi Sara bisa tidur @purpose-for-other-with(supaya)
    purpose-for-others.3:
      say: S saya=i | V [ akan=FUTURE ] memegang=hold | O tangganya=ladder+DEFINITE | L2 supaya=so-that@purpose-for-other-with(supaya) | S2 Bapak=father:bapak>you | V2 tidak=not jatuh=fall .
      also: L2 S2 V2 , S V O
    purpose-for-others.4:
      say: S kami=we:kami+EXCLUSIVE | V berbisik=whisper | L2 agar=so-that:agar@purpose-for-other-with(agar) | S2 anak-anak=child+PLURAL | V2 tidak=not mendengar=hear | O2 [ kami=we:kami+EXCLUSIVE ] .
      also: L2 S2 V2 O2 , S V
      not: agar anak-anak tidak > agar tidak anak-anak @negation-before-verb / agar anak-anak bukan @word-for-this-sense(tidak,bukan) / agar bahwa anak-anak tidak @word-not-needed(bahwa)
    purpose-for-others.5:
      say: S dia=she | V menggambar=draw | O [ sebuah=INDEFINITE ] diagram=diagram | L2 agar=so-that:agar@purpose-for-other-with(agar) | S2 semua_orang=everyone | V2 [ bisa=can ] mengerti=understand .
      also: L2 S2 V2 , S V O
    story.1:
      say: S Tom=tom | V menjual=sell | O mobil_vannya=van+his | L2 untuk=so-that:untuk | V2 membeli=buy | O2 peralatan=equipment | R2 bagi=for:bagi restoran=restaurant barunya=new+his .
    story.2:
      say: T pada=on:pada malam=evening pembukaan=beginning:pembukaan>first , | V tidak=not ada=exist | S listrik=electricity | P di=in lingkungan=neighborhood itu=that>DEFINITE .
    story.3:
      say: S Pak_Silva=mr-silva | V membawa=bring | O lilin=candle | L2 supaya=so-that | S2 Tom=tom | V2 bisa=can memasak=cook .
    story.4:
      say: S satu-satunya=only-adj jendela=window yang=RELATIVE terang=bright di=on:di jalan=street itu=that>DEFINITE | T segera=soon | V menarik=attract | O kerumunan=crowd orang=people yang=RELATIVE penasaran=curious .
    story.5:
      say: T malam=evening berikutnya=next:berikutnya , | S Tom=tom sendiri=self:sendiri yang=FOCUS | V mematikan=turn-off | O lampu=light-lamp .
  questions:
    - Apa yang dijual Tom? | Mobil vannya. | Kompornya. | Apartemennya.
    - Apa yang membuat orang datang ke restoran? | Cahaya di jendela. | Aroma masakan. | Harga yang murah.

passing-it-on:
  title: Menyampaikan kabar
  patterns:
    reporting-statements:
      name: Menyampaikan ucapan orang lain
      shape:
        - S berkata bahwa S V
        - S bilang S C
      notes: that-clause-with(bahwa) content-after-verb time-from-context
    question-inside:
      name: Memasukkan pertanyaan ke dalam kalimat
      shape:
        - S V apakah S V
        - S V mengapa S V
      notes: indirect-question-with(apakah) content-after-verb
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V berkata=say | L2 [ bahwa=that-clause@that-clause-with(bahwa) ] | S2 dia=she | C2 kelelahan=exhausted .
      clauses: 2=O
      not: bahwa > yang @word-for-this-sense(bahwa,yang) / tentang @that-clause-with(bahwa) / untuk @that-clause-with(bahwa)
    reporting-statements.2:
      say: S pemilik_kontrakan=landlord | V memberi_tahu=tell | R saya=i | L2 [ bahwa=that-clause@that-clause-with(bahwa) ] | S2 uang_sewa=rent-noun | V2 [ sudah=already ] termasuk=include | O2 listrik=electricity .
      clauses: 2=O
      not: saya bahwa > bahwa saya @receiver-after-verb / saya yang @word-for-this-sense(bahwa,yang) / saya tentang bahwa @word-not-needed(tentang)
      also: S V L2 S2 V2 O2 ~R
    reporting-statements.3:
      say: S Nina=nina | V mengatakan=say:mengatakan | L2 [ bahwa=that-clause@that-clause-with(bahwa) ] | S2 dia=she | C2 alergi=allergic | M2 [ terhadap=to:terhadap ] kacang_tanah=peanut .
      clauses: 2=O
      also: S V C2 M2 ~L2 ~S2
    reporting-statements.4:
      say: S kamu=you | V bilang=tell:bilang@verb-before-clause | S2 sausnya=sauce+DEFINITE | C2 tidak=not pedas=spicy !
      clauses: 2=O
      also: S2 C2 , S V
    reporting-statements.5:
      say: S maskapai=airline [ itu=that>DEFINITE ] | V mengumumkan=announce | L2 [ bahwa=that-clause@that-clause-with(bahwa) ] | S2 penerbangannya=flight+DEFINITE | C2 [ akan=FUTURE@reported-tense-stays ] terlambat=late .
      clauses: 2=O
      not: akan terlambat > terlambat akan @marker-before-verb(akan) / akan adalah terlambat @no-verb-be / akan untuk terlambat @word-not-needed(untuk)
    question-inside.1:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you | V tahu=know | C2 di_mana=where@indirect-question-with(di_mana) | S2 apotek=pharmacy terdekat=near-adj+SUPERLATIVE ?
      clauses: 2=O
      also:
        - X S V S2 C2
        - (C2 S2) , X S V
        - X S V S2 ~C2
    question-inside.2:
      say: S Mia=mia | V bertanya=ask | L2 apakah=whether@indirect-question-with(apakah) | S2 pengirimannya=delivery+DEFINITE | C2 gratis=free-of-charge .
      clauses: 2=O
      not: bertanya apakah > bertanya bahwa @indirect-question-with(apakah) / meminta apakah @word-for-this-sense(bertanya,meminta) / bertanya yang @indirect-question-with(apakah)
      also: L2 S2 C2 , S V
    question-inside.3:
      say: S saya=i | V tidak=not ingat=remember | C2 berapa=how-much@indirect-question-with(berapa) | S2 biaya=cost-noun>cost asuransinya=insurance+DEFINITE .
      clauses: 2=O
      also:
        - S V S2 C2
        - (S2 C2) , S V
        - S V S2 ~C2
      not: berapa > beberapa @word-for-this-sense(berapa,beberapa) / bahwa berapa @word-not-needed(bahwa) / apakah berapa @word-not-needed(apakah)
    question-inside.4:
      say: S profesor=professor [ itu=that>DEFINITE ] | V menjelaskan=explain | M2 mengapa=why@indirect-question-with(mengapa) | S2 percobaannya=experiment+DEFINITE | V2 gagal=fail .
      clauses: 2=O
      also: profesor menjelaskan mengapa percobaannya itu gagal.
    question-inside.5:
      say: X@courtesy-before-verb bisa=can | Xb tolong=please | V periksa=check | L2 apakah=whether@indirect-question-with(apakah) | S2 paket=package saya=i>my | V2 sudah=already tiba=arrive ?
      clauses: 2=O
      also:
        - Xb , X V L2 S2 V2
        - X V L2 S2 V2 ~Xb
        - Xb V L2 S2 V2 ~X
        - X Xb V S2 L2 V2
      not: apakah > yang / adalah @indirect-question-with(apakah) / bahwa apakah @word-not-needed(bahwa)
    story.1:
      say: S Leo=leo | V memberi_tahu=tell | R Tom=tom | L2 bahwa=that-clause | S2 seorang=INDEFINITE kritikus=critic makanan=food terkenal=famous | V2 akan=FUTURE datang=come | T2 malam_ini=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V tidak=not tahu=know | C2 siapa=who | S2 kritikus=critic itu=that>DEFINITE , | L3 jadi=so | S3 setiap=every tamu=guest | V3 mendapat=get | O3 hidangan_penutup=dessert gratis=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T tengah_malam=midnight , | S Leo=leo | V menelepon=call | L2 dan=and | V2 bertanya=ask | L3 apakah=whether | S3 malam=evening itu=that>DEFINITE | V3 berjalan=go:berjalan | M3 lancar=well:lancar .
      clauses: 2=main 3=O2
    story.4:
      say: S semua_orang=everyone | C senang=delighted , | L2 tapi=but:tapi | S2 kritikusnya=critic+DEFINITE | C2 tamu=guest yang=RELATIVE mana=which ?
      clauses: 2=main
    story.5:
      say: X maaf=sorry , | S aku=i:aku+FAMILIAR | V salah=confuse-mix-up:salah | O tanggal=date , | L2 dan=and | S2 kritikusnya=critic+DEFINITE | V2 baru=only:baru datang=come | T2 besok=tomorrow .
      clauses: 2=main
  questions:
    - Apa yang diberikan Tom kepada setiap tamu? | Hidangan penutup. | Kopi. | Diskon.
    - Mengapa Leo meminta maaf? | Dia salah hari. | Dia lupa membayar. | Dia membangunkan Tom.

at-work:
  title: Di tempat kerja
  patterns:
    asking-someone-to:
      name: Meminta atau menyuruh orang melakukan sesuatu
      shape:
        - S meminta O untuk V …
        - S menyuruh O V …
      notes: ask-someone-with(untuk) verb-takes-direct-object(menyuruh) word-for-this-sense(meminta,bertanya)
    how-long-since:
      name: Menyatakan berapa lama dan sejak kapan
      shape:
        - S sudah V selama T
        - S sudah V sejak T
        - sudah berapa lama S V ?
      notes: duration-with(selama) since-with(sejak) marker-before-verb(sudah)
  sentences:
    asking-someone-to.1:
      say: S Bu_Novak=ms-novak | V meminta=ask-request | O Mia=mia | L2 [ untuk=LINKER@ask-someone-with(untuk) ] | V2 menyiapkan=prepare | O2 presentasi=presentation .
      clauses: 2=C
      not: meminta Mia untuk > bertanya Mia untuk @word-for-this-sense(meminta,bertanya) / meminta Mia ke / meminta Mia bahwa @ask-someone-with(untuk)
    asking-someone-to.2:
      say: S atasan=boss [ saya=i>my ] | V menyuruh=tell-instruct@verb-takes-direct-object(menyuruh) | O saya=i | V2 memperbarui=update | O2 situs_web=website .
      clauses: 2=C
      not: menyuruh > bercerita @word-for-this-sense(menyuruh,bercerita) / menyuruh dengan @verb-takes-direct-object(menyuruh) / menyuruh bahwa @word-not-needed(bahwa)
      also: atasan saya menyuruh memperbarui situs web.
    asking-someone-to.3:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you | V ingin=want:ingin@verb-before-clause | S2 saya=i | V2 menghadiri=attend | O2 rapat=meeting [ itu=that>DEFINITE ] ?
      clauses: 2=O
    asking-someone-to.4:
      say: S Omar=omar | V menyuruh=tell-instruct | O murid-muridnya=student:murid+PLURAL+his | L2 [ untuk=LINKER@ask-someone-with(untuk) ] | V2 tidak=not menyelanya=interrupt+he .
      clauses: 2=C
      not: untuk tidak menyelanya > untuk menyelanya tidak @negation-before-verb / untuk bukan menyelanya @word-for-this-sense(tidak,bukan) / ke tidak menyelanya @ask-someone-with(untuk)
    asking-someone-to.5:
      say: X [ tolong=please ] | V minta=ask-request+IMPERATIVE | O mereka=they | L2 [ untuk=LINKER@ask-someone-with(untuk) ] | V2 mengantar=deliver | O2 barangnya=goods+DEFINITE | T2 [ pada=on:pada ] [ hari=day ] Senin=monday .
      clauses: 2=C
      also:
        - V O L2 V2 O2 T2 , X
        - T2 , X V O L2 V2 O2
        - X V O L2 T2 V2 O2
    how-long-since.1:
      say: S Sara=sara | X@marker-before-verb(sudah) [ sudah=already ] | V bekerja=work | P di=at klinik=clinic ini=this | T [ selama=for-duration@duration-with(selama) ] enam=six tahun=year .
      also:
        - S X (V T) P
        - X T S V P
        - T S X V P
        - S V P X T
        - P S X (V T)
        - S T X V P
      not: selama > sambil / sementara @duration-with(selama) / lama @word-for-this-sense(selama,lama)
    how-long-since.2:
      say: X [ sudah=already ] | T berapa=how-much>how-long lama=long-time>how-long@word-before-word(berapa,lama) | S Anda=you:Anda+POLITE | V menjadi=become>be | C wartawan=journalist ?
      also:
        - S (X-T V-C) / S X V C T
        - T S X V C
        - S V C X T
    how-long-since.3:
      say: S kami=we:kami+EXCLUSIVE | X@marker-before-verb(sudah) [ sudah=already ] | V menunggu=wait | O keputusan=decision Bapak=father:bapak>your | T sejak=since@since-with(sejak) [ hari=day ] Selasa=tuesday .
      also:
        - (T S) X V O
        - (S X-T) V O
        - S V O X T
        - X T S V O
      not: sejak hari Selasa > hari Selasa sejak @word-before-noun(sejak) / daripada hari Selasa / sambil hari Selasa @since-with(sejak)
    how-long-since.4:
      say: S dia=he | V [ sudah=already ] menganggur=unemployed | L2 sejak=since@since-with(sejak) | S2 pabrik=factory [ itu=that>DEFINITE ] | V2 tutup=close:tutup .
      also:
        - L2 S2 V2 , S V
        - S , L2 S2 V2 , V
    how-long-since.5:
      say: S saya=i | X@marker-before-verb(sudah) [ sudah=already ] | V menganalisis=analyze | O hasil=result ini=this | T [ selama=for-duration@duration-with(selama) ] tiga=three jam=hour .
      also:
        - (S X-T) V O
        - T S X V O
        - S V O X T
        - S T X V O
      not: selama tiga jam > selama jam tiga @word-before-noun(tiga) / tiga jam selama @word-before-noun(selama) / sambil tiga jam @duration-with(selama)
    story.1:
      say: S Bu_Novak=ms-novak | V meminta=ask-request | O Mia=mia | V2 merancang=design-verb | O2 logo=logo | R2 untuk=for sebuah=INDEFINITE toko_roti=bakery .
      clauses: 2=C
    story.2:
      say: S saya=i | V sudah=already menggambar=draw | T sejak=since hari=day Senin=monday , | L2 dan=and | S2 semua=all>every ide=idea saya=i>my | C2 tidak_berguna=useless !
      clauses: 2=main
    story.3:
      say: S Bu_Novak=ms-novak | V menolak=reject | O sepuluh=ten gambar=drawing , | L2 tetapi=but | V2 terus=continue menatap=stare | O2 sebuah=INDEFINITE lingkaran=circle cokelat=brown polos=plain .
      clauses: 2=main
    story.4:
      say: S saya=i | V ingin=want:ingin | S2 Anda=you:Anda+POLITE | V2 mengirim=send | O2 kue_kering=cookie yang=RELATIVE menawan=magnificent ini=this | R2 kepada=to:kepada tukang_roti=baker itu=that>DEFINITE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V mengangguk=nod | L2 dan=and | M2 diam-diam=secretly | V2 berterima_kasih=thank | R2 kepada=to:kepada cangkir=cup kopi=coffee | S3 yang=RELATIVE | V3 meninggalkan=leave-behind | O3 bekas=mark itu=that>DEFINITE .
      clauses: 2=main 3=in-R2
  questions:
    - Siapa yang memerlukan logo? | Tukang roti. | Dokter. | Penata rambut.
    - Dari mana asal lingkaran cokelat itu? | Dari cangkir kopi. | Dari pena yang rusak. | Dari kue cokelat.

then-and-now:
  title: Dulu dan sekarang
  patterns:
    past-habits:
      name: Membicarakan kebiasaan masa lalu
      shape:
        - dulu S V O
        - dulu S sering V
      notes: past-habit-with(dulu) time-first time-from-context
    start-stop-become:
      name: Mulai, berhenti, dan menjadi
      shape:
        - S mulai V
        - S berhenti V
        - S menjadi C
      notes: start-stop-with(mulai) start-stop-with(berhenti) become-with(menjadi)
  sentences:
    past-habits.1:
      say: T dulu=formerly@past-habit-with(dulu) | S saya=i | V bermain=play-music | O seruling=flute | Tb setiap=every hari=day .
      also:
        - S T V O Tb
        - (T S) Tb V O
        - T Tb S V O
        - Tb (S T) V O
        - S V O Tb T
        - Tb T S V O
      not: dulu saya > saya dipakai / saya lampau @past-habit-with(dulu) / dulu saya untuk @word-not-needed(untuk)
    past-habits.2:
      say: T dulu=formerly@past-habit-with(dulu) | S Pak_Silva=mr-silva | V merancang=design-verb | O mesin=engine [ untuk=for ] kapal=ship .
      also: S (T V-O)
    past-habits.3:
      say: T dulu=formerly@past-habit-with(dulu) | S kita=we:kita+INCLUSIVE | Tb [ sering=often ] | V berenang=swim | P [ di=at ] dekat=near air_terjun=waterfall .
      also:
        - S (T Tb-V-P)
        - (T P) S Tb V
        - P S T Tb V
      not: dulu kita > sebelum kita @word-for-this-sense(dulu,sebelum) / dulu kami @inclusive-we(kita,kami) / dulu kita adalah @word-not-needed(adalah)
    past-habits.4:
      say: X [ apakah=QUESTION ] | T dulu=formerly@past-habit-with(dulu) | S Ibu=mother>you | V [ suka=like>HABITUAL ] mengoleksi=collect | O kartu_pos=postcard ?
      also:
        - X S (T V-O)
        - T X S V O
        - X S V O T
    past-habits.5:
      say: T dulu=formerly@past-habit-with(dulu) | S orang_tua=parent saya=i>my | V tidak=not [ biasa=usually:biasa>HABITUAL ] mengunci=lock | O pintu=door .
      also:
        - S T V O
        - dulu orang tua saya biasa tidak mengunci pintu.
        - S V O T
        - orang tua saya dulu biasa tidak mengunci pintu.
      not: tidak biasa mengunci > tidak mengunci biasa @frequency-before-verb / tidak dipakai mengunci @past-habit-with(dulu) / jangan biasa mengunci @word-for-this-sense(tidak,jangan)
    start-stop-become.1:
      say: S Mia=mia | V [ sudah=already ] mulai=start@start-stop-with(mulai) | Vb [ pergi=go ] | P ke=to pusat_kebugaran=gym .
      not: mulai pergi > pergi mulai @second-verb-follows / dimulai pergi @word-for-this-sense(mulai,dimulai) / mulai yang pergi @word-not-needed(yang)
    start-stop-become.2:
      say: X [ apakah=QUESTION ] | S putri=daughter kalian=you-plural>your | V [ sudah=already ] berhenti=stop-doing@start-stop-with(berhenti) | Vb batuk=cough | T [ pada=at:pada ] malam=night hari=day ?
      also: (X (T S) / T X S) V Vb
    start-stop-become.3:
      say: S Nina=nina | V ingin=want:ingin | Vb menjadi=become@become-with(menjadi) | C peneliti=researcher | T setelah=after wisuda=graduation .
      also: (T S) V Vb C
      not: menjadi > adalah @become-with(menjadi) / terjadi @word-for-this-sense(menjadi,terjadi) / menjadi ke @word-not-needed(ke)
    start-stop-become.4:
      say: S saya=i | V berhenti=stop-doing@start-stop-with(berhenti) | Vb bercukur=shave | L2 karena=because | V2 ingin=want:ingin [ punya=have ] | O2 jenggot=beard .
      also: L2 V2 O2 , S V Vb
      not: berhenti bercukur > bercukur berhenti @second-verb-follows / berhenti ke bercukur @word-not-needed(ke) / perhentian bercukur @start-stop-with(berhenti)
    start-stop-become.5:
      say: S iklim=climate | P di=in wilayah=region ini=this | V [ menjadi=become@become-with(menjadi) ] | C semakin=more:semakin kering=dry .
      also:
        - P S V C
        - iklim wilayah ini menjadi semakin kering.
        - S V C P
        - iklim di wilayah ini semakin menjadi kering.
    story.1:
      say: T dulu=formerly | S Pak_Silva=mr-silva | Tb sering=often | V berdansa=dance:berdansa | M dengan=with istrinya=wife+his | P di_samping=next-to air_mancur=fountain .
    story.2:
      say: L2 setelah=after | S2 istrinya=wife+his>she | V2 meninggal=die , | S dia=he | V berhenti=stop-doing | Vb pergi=go | P ke_sana=there:ke_sana | L3 dan=and | V3 menjadi=become | C3 kesepian=lonely .
      clauses: 3=main
    story.3:
      say: T pada=on:pada suatu=one:suatu hari=day Minggu=sunday , | S Omar=omar | V membawanya=take-somewhere+he | P ke_sana=there:ke_sana | L2 dan=and | V2 mulai=start | V2b memainkan=play-music:memainkan | O2 lagu=song favorit=favorite sang=DEFINITE istri=wife>her .
      clauses: 2=main
    story.4:
      say: S putri=daughter kecil=small Omar=omar | V meraih=grab | O tangan=hand Pak_Silva=mr-silva , | L2 dan=and | S2 mereka=they pun=PARTICLE | V2 berdansa=dance:berdansa .
      clauses: 2=main
    story.5:
      say: T dulu=formerly | S istri=wife saya=i>my | X juga=also | Tb sering=often | V menginjak=step-verb | O kaki=foot saya=i>my !
  questions:
    - Di mana dulu Pak Silva dan istrinya sering berdansa? | Di samping air mancur. | Di atas jembatan. | Di kebun mereka.
    - Siapa yang sekarang berdansa dengan Pak Silva? | Putri Omar. | Istri Omar. | Ibu Omar.

the-news:
  title: Berita
  patterns:
    what-was-done:
      name: Menyatakan tindakan yang dikenakan pada sesuatu
      shape:
        - S di-+V
        - S di-+V oleh E
      notes: passive-with(di-) agent-with(oleh)
      forms:
        - membangun → dibangun
        - menangkap → ditangkap
        - menemukan → ditemukan
    people-in-general:
      name: Menyatakan apa yang dilakukan orang pada umumnya
      shape:
        - orang V O
        - kita V O
      notes: people-in-general-with(orang) people-in-general-with(kita)
  sentences:
    what-was-done.1:
      say: S jembatan=bridge tua=old [ itu=that>DEFINITE ] | V dirusak=damage-verb+PASSIVE@passive-with(di-) | E [ oleh=by@agent-with(oleh) ] badai=storm .
      not: dirusak oleh > perusakan oleh @form-needed(PASSIVE) / dirusak kepada @agent-with(oleh) / adalah dirusak oleh @word-not-needed(adalah)
    what-was-done.2:
      say: S dua=two [ orang=CLASSIFIER ] pria=man | V ditangkap=arrest+PASSIVE@passive-with(di-) | P di=at perbatasan=border | T kemarin=yesterday .
      also:
        - (S-V P T)
        - S T V P
        - (T P) V S
        - T V S P
        - S T P V
        - V S P T
    what-was-done.3:
      say: S perpustakaan=library [ itu=that>DEFINITE ] | V [ akan=FUTURE ] dibangun=build+PASSIVE>rebuild@passive-with(di-) kembali=again:kembali | T tahun=year depan=next .
      also:
        - (T S) V
        - perpustakaan itu akan kembali dibangun tahun depan.
        - tahun depan perpustakaan itu akan kembali dibangun.
        - perpustakaan itu tahun depan akan kembali dibangun.
      not: akan dibangun > akan membangun @form-needed(PASSIVE) / akan adalah dibangun @word-not-needed(adalah) / dibangun akan @marker-before-verb(akan)
    what-was-done.4:
      say: S [ seekor=INDEFINITE ] laba-laba=spider langka=rare | V [ telah=PERFECT@past-with(telah) ] ditemukan=discover+PASSIVE@passive-with(di-) | P di=in [ sebuah=INDEFINITE ] gua=cave .
      also:
        - P (S V)
        - V S P
        - laba-laba langka telah ditemukan di sebuah gua.
        - P V S
    what-was-done.5:
      say: S kami=we:kami+EXCLUSIVE | V tidak=not diperingatkan=warn+PASSIVE@passive-with(di-) | M tentang=about risikonya=risk+DEFINITE .
      also: M , S V
      not: tidak diperingatkan > diperingatkan tidak @negation-before-verb / tidak adalah diperingatkan @word-not-needed(adalah) / tidak peringatan @form-needed(PASSIVE)
    people-in-general.1:
      say: P di=in India=india , | S orang=people@people-in-general-with(orang) | V memasak=cook | M dengan=with berbagai=many:berbagai [ macam=kind:macam>different ] rempah=spice .
      also:
        - S (P V-M)
        - orang India memasak dengan berbagai macam rempah.
        - S V P M
      not: orang > seorang @word-for-this-sense(orang,seorang) / satu / para @people-in-general-with(orang)
    people-in-general.2:
      say: S orang=people@people-in-general-with(orang) | V membuang=waste | O makanan=food | M dalam=in:dalam jumlah=amount [ yang=RELATIVE ] [ sangat=very ] besar=big>huge .
      also: orang membuang makanan dalam jumlah besar.
    people-in-general.3:
      say: S [ kita=we:kita+INCLUSIVE>one-general@people-in-general-with(kita) ] | X sebaiknya=should | V tidak=not memercayai=believe:memercayai | O setiap=every judul_berita=headline .
      also: X S V O
      not: kita > satu / sebuah / para @people-in-general-with(kita)
    people-in-general.4:
      say: M bagaimana=how | T biasanya=normally | S orang=people@people-in-general-with(orang) | V merayakan=celebrate | O pernikahan=wedding | P di_sini=here ?
      also:
        - (M T / T M) (S V O P / S P V O / P S V O)
        - M S (T V O P / P T V O)
        - P , (M T S / M S T / T M S) V O
        - (S P T) V O M
    people-in-general.5:
      say: P di=in desa-desa=village+PLURAL pesisir=coastal , | S orang=people@people-in-general-with(orang) | T umumnya=generally | V makan=eat | M@manner-after-verb lebih=more banyak=much | O ikan=fish .
      also:
        - (P S T) (V M) O
        - (S T) (V M) O P
        - (P S T) V O M
        - (S T) V O M P
        - P S T M V O
        - orang desa-desa pesisir umumnya makan lebih banyak ikan.
      not: orang > seorang @word-for-this-sense(orang,seorang) / satu / para @people-in-general-with(orang)
    story.1:
      say: S orang=people | T jarang=rarely | V membaca=read | O artikel=article serius=serious Leo=leo tentang=about ekonomi=economy .
    story.2:
      say: T suatu_hari=one-day , | S dia=he | V memanjat=climb | O pohon=tree | L2 untuk=so-that:untuk | V2 menyelamatkan=rescue | O2 seekor=INDEFINITE burung_nuri=parrot , | L3 lalu=then>and | V3 tidak=not bisa=can turun=descend .
      clauses: 3=main
    story.3:
      say: S burung_nuri=parrot itu=that>DEFINITE | V terbang=fly pulang=return:pulang>home , | L2 tetapi=but | S2 Leo=leo | V2 diselamatkan=rescue+PASSIVE | E2 oleh=by pemadam_kebakaran=firefighter .
      clauses: 2=main
    story.4:
      say: T keesokan=next:keesokan paginya=morning+DEFINITE , | S fotonya=photo+his | V dimuat=print:memuat+PASSIVE | P di=in semua=all>every koran=newspaper .
    story.5:
      say: T setelah=after sepuluh=ten tahun=year , | Tb akhirnya=finally | S aku=i:aku+FAMILIAR | V jadi=become>be | C selebritas=celebrity !
  questions:
    - Artikel Leo membahas apa? | Ekonomi. | Hewan liar. | Orang terkenal.
    - Apa yang terjadi pada burung nuri itu? | Terbang pulang. | Ditangkap pemadam kebakaran. | Tetap di pohon.

guessing:
  title: Menduga-duga
  patterns:
    what-may-be:
      name: Menyatakan kemungkinan
      shape:
        - mungkin S V
        - S mungkin V
      notes: possibility-with(mungkin) comment-first
    must-or-seems:
      name: Menyatakan apa yang pasti atau tampaknya benar
      shape:
        - S pasti C
        - S tampaknya C
      notes: deduction-with(pasti) seeming-with(tampaknya) word-for-this-sense(pasti,harus)
  sentences:
    what-may-be.1:
      say: X mungkin=may@possibility-with(mungkin) | S kuncinya=key+DEFINITE | V [ ada=be:ada ] | P di=in ranselmu=backpack+your .
      also:
        - S X V P
        - S V P , X
      not: mungkin kuncinya ada > kuncinya mungkin adalah @word-for-this-sense(ada,adalah) / kuncinya mungkin untuk ada @word-not-needed(untuk) / kuncinya mampu ada @possibility-with(mungkin)
    what-may-be.2:
      say: S Ibu=mother>you | X mungkin=may@possibility-with(mungkin) | V terkena=have:terkena | O infeksi=infection ringan=mild .
      also:
        - X S V O
        - S V O , X
        - X V O , S
      not: mungkin > boleh @word-for-this-sense(mungkin,boleh) / mungkin adalah @word-not-needed(adalah) / mungkin bahwa @word-not-needed(bahwa)
    what-may-be.3:
      say: X mungkin=may@possibility-with(mungkin) | V [ akan=FUTURE ] ada=exist | S badai_salju=snowstorm | T malam_ini=tonight .
      also:
        - (T X) V S
        - (S X) V T
        - T S X V
    what-may-be.4:
      say: V jangan=not:jangan+IMPERATIVE makan=eat | O jamur=mushroom itu=that | L2 [ karena=because ] | X2 mungkin=may@possibility-with(mungkin) | C2 beracun=poisonous .
      also:
        - L2 X2 C2 , V O
        - karena jamur itu mungkin beracun, jangan makan.
        - jamur itu mungkin beracun, jangan makan.
        - jangan makan karena jamur itu mungkin beracun.
    what-may-be.5:
      say: S kita=we:kita+INCLUSIVE | X mungkin=may@possibility-with(mungkin) | V tidak=not [ akan=FUTURE ] sampai=reach | P [ di=at ] pelabuhan=harbor | T sebelum=before matahari_terbenam=sunset .
      also:
        - X S V P T
        - T , (X S) V P
      not: mungkin tidak > boleh tidak @word-for-this-sense(mungkin,boleh) / mungkin jangan @word-for-this-sense(tidak,jangan) / mungkin tanpa @word-for-this-sense(tidak,tanpa)
    must-or-seems.1:
      say: S Anda=you:Anda+POLITE | X pasti=must-deduction@deduction-with(pasti) | C sangat=very bangga=proud | M pada=to:pada putri=daughter Anda=you:Anda+POLITE>your .
      also: X S C M
      not: pasti > pasti adalah @no-verb-be / pasti ke @word-not-needed(ke) / kepastian @deduction-with(pasti)
    must-or-seems.2:
      say: S Bu_Novak=ms-novak | X tampaknya=seem@seeming-with(tampaknya) | C puas=satisfied | M dengan=with kemajuan=progress saya=i>my .
      also:
        - X S C M
        - S C M , X
        - M , (S X) C
      not: tampaknya > melihat @word-for-this-sense(tampaknya,melihat) / tampaknya adalah @no-verb-be / tampaknya untuk @word-not-needed(untuk)
    must-or-seems.3:
      say: X pasti=must-deduction@deduction-with(pasti) | V ada=exist | S kesalahan=mistake | P dalam=in:dalam perhitungan=calculation ini=this .
      also:
        - (P X) V S
        - perhitungan ini pasti ada kesalahan.
      not: pasti ada > ada pasti @adverb-before-verb / pasti adalah @word-for-this-sense(ada,adalah) / pasti untuk ada @word-not-needed(untuk)
    must-or-seems.4:
      say: S harga=price | P di=at hotel=hotel ini=this | X tampaknya=seem@seeming-with(tampaknya) | C wajar=reasonable .
      also:
        - (S P X) C
        - harga hotel ini tampaknya wajar.
        - tampaknya harga hotel ini wajar.
        - (S X) C P
    must-or-seems.5:
      say: S gelang=bracelet ini=this | C sangat=very murah=cheap , | L2 [ jadi=so ] | X2 pasti=must-deduction@deduction-with(pasti) | C2 palsu=fake .
      clauses: 2=main
      also: ini gelang sangat murah, jadi pasti palsu.
    story.1:
      say: S Sara=sara | V pulang=return:pulang>come+home | L2 dan=and | V2 menemukan=find | O2 benda=object hitam=black yang=RELATIVE aneh=strange | P2 di_atas=on meja=table .
      clauses: 2=main
    story.2:
      say: S dia=she | V pikir=think | S2 itu=it | X2 mungkin=may | C2 batu=rock | M2 untuk=for pelajaran=lesson Omar=omar tentang=about gunung_berapi=volcano .
      clauses: 2=O
    story.3:
      say: S ini=this | X pasti=must-deduction | V sudah=already berumur=old:berumur>be | C sejuta=one+million tahun=year !
    story.4:
      say: S Omar=omar | V tampak=seem:tampak | C malu=embarrassed | L2 dan=and | M2 pelan-pelan=quietly | V2 menaruh=put | O2 lilin=candle | P2 di_atasnya=on+it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V mencium=kiss | O Omar=omar>he | L2 dan=and | M2 dengan_berani=bravely | V2 memakan=eat | O2 sepotong=one+piece kue=cake ulang_tahunnya=birthday+her .
      clauses: 2=main
  questions:
    - Menurut Sara, benda apa itu? | Batu. | Topi. | Mainan.
    - Sebenarnya benda apa itu? | Kue. | Lampu. | Roti.

obstacles:
  title: Hambatan
  patterns:
    too-or-enough:
      name: Menyatakan terlalu atau cukup
      shape:
        - S terlalu C untuk …
        - S cukup C untuk V
      notes: too-much-with(terlalu) enough-with(cukup) word-before-word(cukup,tajam)
    against-expectation:
      name: Menyatakan bahwa sesuatu tetap berlaku
      shape:
        - meskipun S V , S V
        - S V walaupun S V
      notes: although-with(meskipun) although-with(walaupun)
  sentences:
    too-or-enough.1:
      say: S jalan=street ini=this | C terlalu=too@too-much-with(terlalu) sempit=narrow | M untuk=for bus=bus .
      also: M , S C
      not: terlalu sempit > sempit terlalu @word-before-word(terlalu,sempit) / terlalu banyak sempit @word-not-needed(banyak) / terlalu adalah sempit @no-verb-be
    too-or-enough.2:
      say: S pisaunya=knife+DEFINITE | C tidak=not cukup=enough@enough-with(cukup) tajam=sharp | L2 untuk=so-that:untuk | V2 memotong=cut | O2 nanas=pineapple .
      also:
        - L2 V2 O2 , S C
        - S C V2 O2 ~L2
      not: tidak cukup tajam > tidak tajam cukup @word-before-word(cukup,tajam) / cukup tajam tidak @negation-before-denied / tanpa cukup tajam @word-for-this-sense(tidak,tanpa)
    too-or-enough.3:
      say: S saya=i | V tidak=not punya=have | O cukup=enough@enough-with(cukup) kesabaran=patience | L2 untuk=so-that:untuk | V2 bermain=play | O2 catur=chess .
      also:
        - L2 V2 O2 , S V O
        - saya tidak cukup punya kesabaran untuk bermain catur.
        - saya tidak punya kesabaran cukup untuk bermain catur.
        - untuk bermain catur, saya tidak cukup punya kesabaran.
        - S V O V2 O2 ~L2
    too-or-enough.4:
      say: V [ ada=exist ] | S terlalu=too@too-much-with(terlalu) banyak=much plastik=plastic | P di=in lautan=ocean .
      also:
        - P V S
        - plastik di lautan terlalu banyak.
        - plastik terlalu banyak di lautan.
        - di lautan plastik terlalu banyak.
      not: terlalu banyak > banyak terlalu @word-before-word(terlalu,banyak) / terlalu @word-needed(banyak) / terlalu banyak dari @word-not-needed(dari)
    too-or-enough.5:
      say: X [ apakah=QUESTION ] | S putra=son Ibu=mother>your | C [ sudah=already ] cukup=enough@enough-with(cukup) besar=big>old | L2 untuk=so-that:untuk | V2 bepergian=travel | M2 sendirian=alone ?
      also: L2 V2 M2 , X S C
    against-expectation.1:
      say: L2 meskipun=although@although-with(meskipun) | S2 jalan_setapaknya=path+DEFINITE | C2 terjal=steep , | S kami=we:kami+EXCLUSIVE | V [ berhasil=manage ] sampai=reach | P [ di=at ] puncak=top .
      also:
        - S V P L2 S2 C2
        - S , L2 S2 C2 , V P
      not: meskipun jalan_setapaknya terjal > jalan_setapaknya terjal meskipun @linker-first / meskipun bahwa jalan_setapaknya terjal @word-not-needed(bahwa) / maupun jalan_setapaknya terjal @word-for-this-sense(meskipun,maupun)
    against-expectation.2:
      say: L2 meskipun=although@although-with(meskipun) | S2 [ dia=she ] | C2 berbakat=talented , | S dia=she | C kurang=less:kurang>not+much percaya_diri=confidence .
      also:
        - S C L2 S2 C2
        - S , L2 C2 , C
    against-expectation.3:
      say: S saya=i | V mencintai=love | O profesi=profession saya=i>my | L2 walaupun=although:walaupun@although-with(walaupun) | C2 sering=often penuh_tekanan=stressful .
      also:
        - L2 C2 , S V O
        - walaupun sering penuh tekanan, saya mencintai profesi saya.
      not: walaupun > maupun @word-for-this-sense(walaupun,maupun) / walaupun bahwa @word-not-needed(bahwa) / walaupun dari @word-not-needed(dari)
    against-expectation.4:
      say: L2 meskipun=although@although-with(meskipun) | T2 sering=often | V2 bertengkar=argue , | S mereka=they | V saling=each-other@word-before-word(saling,menghormati) menghormati=respect-verb .
      also:
        - S V L2 T2 V2
        - S , L2 T2 V2 , V
      not: meskipun sering bertengkar > sering bertengkar meskipun @linker-first / meskipun adalah sering bertengkar @word-not-needed(adalah) / ataupun sering bertengkar @word-for-this-sense(meskipun,ataupun)
    against-expectation.5:
      say: S dia=he | V mengenali=recognize | O saya=i | L2 walaupun=although:walaupun@although-with(walaupun) | S2 saya=i | V2 [ sedang=PROGRESSIVE ] memakai=wear | O2 helm=helmet .
      also:
        - L2 S2 V2 O2 , S V O
        - S V O L2 V2 O2 ~S2
    story.1:
      say: S restoran=restaurant Tom=tom | C terlalu=too kecil=small | M untuk=for pesta=party ulang_tahun=birthday Nina=nina .
    story.2:
      say: L2 meskipun=although | S2 makanannya=food+his | C2 cukup=enough | M2 untuk=for semua_orang=everyone , | S dia=he | X hanya=only | V punya=have | O dua_belas=twelve kursi=chair .
    story.3:
      say: L2 walaupun=although:walaupun | V2 benci=hate | O2 musik=music keras=loud , | S Pak_Silva=mr-silva | M dengan_murah_hati=generously | V menawarkan=offer | O kebunnya=garden+his .
    story.4:
      say: T tengah_malam=midnight , | S para=PLURAL mahasiswa=student | C sudah=already terlalu=too lelah=tired | L2 untuk=so-that:untuk | V2 menari=dance , | L3 dan=and | S3 musik=music pun=PARTICLE | V3 berhenti=stop .
      clauses: 3=main
    story.5:
      say: X@particle-first(tolong) tolong=please | C satu=one lagu=song lagi=again>more saja=only:saja , | L2 dan=and | C2 sedikit=a-little lebih=more keras=loud>loudly !
      clauses: 2=main
  questions:
    - Tom kekurangan apa? | Kursi. | Makanan. | Piring.
    - Siapa yang meminta musik lagi pada tengah malam? | Pak Silva. | Nina. | Para mahasiswa.
