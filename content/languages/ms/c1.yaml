emphasis:
  title: Penegasan
  patterns:
    singling-out:
      name: Menegaskan orang atau benda
      shape:
        - S+lah yang V O
        - P+lah S V
      notes: single-out-with(lah) emphasis-first
    leading-up:
      name: Membawa kepada isi utama
      shape:
        - apa yang E V ialah C
        - yang V O ialah C
      notes: lead-up-with(yang) be-for-identity(ialah)
  sentences:
    singling-out.1:
      say: S@emphasis-first Ninalah=nina+EMPHASIS@single-out-with(lah) yang=FOCUS | V menemui=find | O fosil=fossil [ itu=DEFINITE ] | P dekat=near jambatan=bridge lama=old [ itu=DEFINITE ] .
      not: yang > siapa / bahawa / ialah @fixed-pair(lah,yang)
    singling-out.2:
      say: S@emphasis-first kesederhanaan=simplicity reka_bentuk=design inilah=this+EMPHASIS@single-out-with(lah) yang=FOCUS | V menjadikannya=make:menjadikan+it | C begitu=so-degree cantik=beautiful .
      not: yang > apa / bahawa / ialah @fixed-pair(lah,yang)
    singling-out.3:
      say: S@emphasis-first puanlah=you:puan+EMPHASIS@single-out-with(lah) yang=FOCUS | V menenangkan=reassure | O saya=i | L2 ketika=when-link:ketika | S2 saya=i | V2 mahu=want menutup=close | O2 studio=studio [ itu=DEFINITE ] .
      also:
        - L2 S2 V2 O2 , S V O
        - puanlah yang menenangkan saya ketika mahu menutup studio itu.
      not: yang > siapa / bahawa / ialah @fixed-pair(lah,yang)
    singling-out.4:
      say: P@emphasis-first di=at Tokyolah=tokyo+EMPHASIS@single-out-with(lah) | S kita=we:kita | T pertama_kali=first-time | V bekerjasama=collaborate | M dalam=in projek=project besar=large .
      also:
        - P T S V M
        - P S V T M
        - P S V M T
    singling-out.5:
      say: S@emphasis-first sindirannyalah=sarcasm+his+EMPHASIS@single-out-with(lah) , | X@aside-after-phrase bukan=not:bukan kritikannya=criticism+his , | V yang=FOCUS menyinggung=offend | O rakan_sekerjanya=colleague+his .
      also:
        - S V O , X
        - bukan kritikannya, sindirannyalah yang menyinggung rakan sekerjanya.
    leading-up.1:
      say: S [ apa=what ] yang=NOMINALIZER@lead-up-with(yang) saya=i perlukan=need+OBJECT_VOICE | V ialah=be | C bilik=room [ yang=LINKER ] luas=spacious dengan=with pengudaraan=ventilation [ yang=LINKER ] baik=good .
      also: C V S
      not: perlukan > memerlukan / berkeperluan / keperluan @form-needed(STEM)
    leading-up.2:
      say: S [ apa=what ] yang=NOMINALIZER@lead-up-with(yang) paling=most kami=we kagumi=admire+OBJECT_VOICE tentang=about Nina=nina | V ialah=be | C ketabahannya=resilience+her pada=in:pada masa=times-period sukar=difficult .
      also:
        - apa yang kami paling kagumi tentang Nina ialah ketabahannya pada masa sukar.
        - C V S
        - ketabahannya pada masa sukar ialah apa yang kami paling kagumi tentang Nina.
      not: kagumi > mengagumi / dikagumi / kekaguman @form-needed(STEM)
    leading-up.3:
      say: S [ apa=what ] yang=NOMINALIZER@lead-up-with(yang) membimbangkan=worry-someone [ para=PLURAL ] penyelidik=researcher | V ialah=be | C kehilangan=loss biodiversiti=biodiversity [ di=at ] sungai=river kita=our:kita .
      also:
        - C V S
        - kehilangan biodiversiti di sungai kita yang membimbangkan para penyelidik.
    leading-up.4:
      say: S [ apa=what ] yang=NOMINALIZER@lead-up-with(yang) saya=i mahukan=want:mahukan+OBJECT_VOICE | T selepas=after mesyuarat=meeting [ yang=LINKER ] menjemukan=tedious | V hanyalah=only+be>all | C bersiar-siar=walk-noun [ untuk=for ] menyegarkan=refreshing fikiran=mind .
      also:
        - T , S V C
        - S V C T
        - apa yang saya mahukan selepas mesyuarat menjemukan hanyalah bersiar-siar yang menyegarkan fikiran.
    leading-up.5:
      say: S [ apa=what ] yang=NOMINALIZER@lead-up-with(yang) patut=should encik=you:encik+POLITE lakukan=do+OBJECT_VOICE dahulu=first-adv | V ialah=be | C mencabut_palam=unplug setiap=every perkakas_elektrik=appliance di=at dapur=kitchen .
      also:
        - apa yang encik patut lakukan dahulu ialah mencabut palam setiap perkakas elektrik di dapur.
        - C V S
      not: lakukan > melakukan / kelakuan / berlaku @form-needed(STEM)
    story.1:
      say: T setiap=every pagi=morning , | S Encik_Silva=mr-silva | V mendapati=discover:mendapati | S2 satu=one lagi=again>other anak_pokok=seedling | V2 telah=PAST hilang=disappear | P2 dari=from tamannya=garden+his .
      clauses: 2=O
    story.2:
      say: S saya=i | V yakin=certain | S2 anjing=dog Tomlah=tom+EMPHASIS>your yang=FOCUS | V2 memusnahkan=destroy | O2 sayur=vegetable saya=my .
      clauses: 2=O
    story.3:
      say: M dengan_berat_hati=reluctantly , | S Tom=tom | V bersetuju=agree-consent | Vb mengawasi=watch:mengawasi | O taman=garden itu=DEFINITE | Mb bersamanya=with:bersama+he | T sepanjang=throughout>spend-time malam=night yang=LINKER dingin=chilly .
    story.4:
      say: S yang=NOMINALIZER>what mereka=they lihat=see+OBJECT_VOICE | T pada=at:pada tengah_malam=midnight | V ialah=be | C bala_tentera=army siput=snail | S2 yang=RELATIVE | V2 berarak=march-verb | P2 ke_arah=toward daun_salad=lettuce .
      clauses: 2=in-C
    story.5:
      say: T keesokan=next:keesokan harinya=day , | S anjing=dog itu=DEFINITE | V menerima=receive | O permohonan_maaf=apology rasmi=formal dan=and seketul=INDEFINITE+CLASSIFIER tulang=bone gergasi=enormous .
  questions:
    - Apakah yang memusnahkan sayur itu? | Siput. | Merpati. | Anjing Tom.
    - Selain permohonan maaf, anjing itu mendapat apa? | Tulang. | Bola. | Selimut.

whatever-happens:
  title: Apa pun yang terjadi
  patterns:
    no-matter-how:
      name: Menyatakan bahawa tahap tidak penting
      shape:
        - walau betapa C pun S , S tetap V
      notes: no-matter-with(walau_betapa)
    covering-every-case:
      name: Meliputi semua kemungkinan
      shape:
        - apa pun yang V , S V
        - sama ada S V atau tidak
      notes: no-matter-with(pun) whether-or-not-with(sama_ada)
  sentences:
    no-matter-how.1:
      say: L2 walau=no-matter:walau@no-matter-with(walau_betapa) | C2@opener-first(betapa) betapa=how:betapa letih=tired pun=EMPHASIS , | S Sara=sara | T sentiasa=always | C berhemah=tactful | M dengan=with pesakitnya=patient+her .
      also:
        - S T C M , L2 C2
        - S , L2 C2 , T C M
        - walau betapa pun letih, Sara sentiasa berhemah dengan pesakitnya.
        - betapa letih pun, Sara sentiasa berhemah dengan pesakitnya.
        - walau betapa letih, Sara sentiasa berhemah dengan pesakitnya.
        - Sara sentiasa berhemah dengan pesakitnya, walau betapa letih.
      not: betapa > mengapa / siapa / adakah @fixed-expression(walau_betapa)
    no-matter-how.2:
      say: L2 tidak_kira=no-matter@no-matter-with(tidak_kira) | M2@opener-first(berapa) berapa=how-much banyak=much | S2 awak=you | V2 mengampu=flatter | O2 [ saya=i ] , | S saya=i | V tidak=not akan=FUTURE meminjamkan=lend | O kereta=car [ saya=my ] | R [ kepada=to:kepada awak=you ] .
      also:
        - S V O R , L2 M2 S2 V2 O2
        - tidak kira berapa banyak awak mengampu saya, saya tidak akan meminjamkan awak kereta saya.
        - saya tidak akan meminjamkan awak kereta saya, tidak kira berapa banyak awak mengampu saya.
        - L2 M2 S2 V2 O2 , S V R O
    no-matter-how.3:
      say: L2 tidak_kira=no-matter@no-matter-with(tidak_kira) | T2@opener-first(betapa) betapa=how:betapa kerap=often:kerap | S2 kami=we | V2 membersihkan=clean-verb | O2 balkoni=balcony , | S merpati=pigeon | X tetap=still:tetap>always | V kembali=return .
      also: S X V , L2 T2 S2 V2 O2
      not: tidak_kira > bukan kira / tidak perkara / kira tidak @fixed-expression(tidak_kira)
    no-matter-how.4:
      say: S [ seorang=INDEFINITE+CLASSIFIER ] wartawan=journalist | V mesti=must menyemak=check | O setiap=every khabar_angin=rumor , | L2 walau=no-matter:walau@no-matter-with(walau_betapa) | C2@opener-first(betapa) betapa=how:betapa munasabah=plausible pun=EMPHASIS | S2 bunyinya=noise+its>sound-verb .
      also:
        - L2 C2 S2 , S V O
        - seorang wartawan mesti menyemak setiap khabar angin, walau betapa pun munasabah bunyinya.
        - seorang wartawan mesti menyemak setiap khabar angin, betapa munasabah pun bunyinya.
        - seorang wartawan mesti menyemak setiap khabar angin, walau betapa munasabah bunyinya.
        - walau betapa munasabah bunyinya, seorang wartawan mesti menyemak setiap khabar angin.
        - C2 S2 , S V O ~L2
    no-matter-how.5:
      say: L2 walau=no-matter:walau@no-matter-with(walau_betapa) | C2@opener-first(betapa) betapa=how:betapa menggerunkan=daunting pun=EMPHASIS | S2 tugas=task [ itu=DEFINITE ] | V2 [ kelihatan=seem ] , | S wanita-wanita=woman+PLURAL ini=this | V akan=FUTURE menyiapkannya=finish+it .
      also:
        - S V , L2 C2 S2 V2
        - L2 C2 V2 S2 , S V
        - walau betapa pun menggerunkan tugas itu kelihatan, wanita-wanita ini akan menyiapkannya.
        - betapa menggerunkan pun tugas itu kelihatan, wanita-wanita ini akan menyiapkannya.
        - walau betapa menggerunkan tugas itu kelihatan, wanita-wanita ini akan menyiapkannya.
        - wanita-wanita ini akan menyiapkannya, walau betapa menggerunkan tugas itu kelihatan.
      not: betapa > mengapa / siapa / adakah @fixed-expression(walau_betapa)
    covering-every-case.1:
      say: S2 apa=what>whatever pun=EMPHASIS@no-matter-with(pun) [ yang=LINKER ] | V2 berlaku=happen | P2 di=at tempat_kerja=work-noun:tempat_kerja , | S awak=you | T sentiasa=always | V boleh=can | Vb meluahkan_perasaan=confide | R kepada=to:kepada saya=i .
      also:
        - S (T V) Vb R , S2 V2 P2
        - S2 V2 P2 , S V T Vb R
        - apa yang berlaku pun di tempat kerja, awak sentiasa boleh meluahkan perasaan kepada saya.
      not: apa pun > pun apa @word-before-word(apa,pun) / adakah pun / apa hanya @fixed-expression(apa_pun)
    covering-every-case.2:
      say: S sesiapa=whoever@no-matter-with(sesiapa) | S2 yang=RELATIVE | V2 mereka_bentuk=design-verb | O2 mekanisme=mechanism bijak=ingenious ini=this | V tahu=know | M banyak=much | Mb tentang=about jam=clock .
      clauses: 2=in-S
      also: S S2 V2 O2 M V Mb
    covering-every-case.3:
      say: S kita=we:kita | V mesti=must membayar=pay | O invois=invoice [ itu=DEFINITE ] | L2 sama_ada=whether@whether-or-not-with(sama_ada) | S2 [ kita=we:kita ] | V2 suka=like | O2 hasilnya=result:hasil | X2@negation-last atau=or tidak=not .
      also:
        - L2 S2 V2 (O2 X2) , S V O
        - S V O L2 S2 V2 X2 O2
        - kita mesti membayar invois itu, suka atau tidak hasilnya.
        - suka atau tidak hasilnya, kita mesti membayar invois itu.
      not: atau tidak > atau bukan @word-for-this-sense(tidak,bukan) / dan tidak / tetapi tidak @fixed-pair(sama_ada,atau)
    covering-every-case.4:
      say: P2 ke=to mana=where:mana>wherever pun=EMPHASIS@no-matter-with(pun) | S2 Mia=mia | V2 pergi=go , | S dia=she | V membawa=take:membawa | O buku_lakaran=sketchbook dan=and beberapa=a-few [ batang=CLASSIFIER ] pensel=pencil .
      also:
        - ke mana pun dia pergi, Mia membawa buku lakaran dan beberapa batang pensel.
        - Mia membawa buku lakaran dan beberapa batang pensel ke mana pun dia pergi.
        - ke mana pun Mia pergi, dia membawa beberapa batang pensel dan buku lakaran.
        - Mia membawa beberapa batang pensel dan buku lakaran ke mana pun dia pergi.
        - ke mana pun pergi, Mia membawa buku lakaran dan beberapa batang pensel.
        - ke mana Mia pergi pun, dia membawa buku lakaran dan beberapa batang pensel.
      not: ke mana pun > pun ke mana @word-before-word(mana,pun) / kepada mana pun / pada mana pun @destination-marker(ke)
    covering-every-case.5:
      say: S2 jadual_perjalanan=itinerary mana=which>whichever pun=EMPHASIS@no-matter-with(pun) [ yang=LINKER ] | E2 encik=you:encik+POLITE | V2 pilih=choose+OBJECT_VOICE , | S encik=you:encik+POLITE | V akan=FUTURE menginap=stay:menginap>spend-time | T dua=two malam=night | P di=at semenanjung=peninsula [ itu=DEFINITE ] .
      also:
        - S2 E2 V2 , S V P T
        - S V (T P) , S2 E2 V2
        - jadual perjalanan yang mana pun encik pilih, encik akan menginap dua malam di semenanjung itu.
        - encik akan menginap dua malam di semenanjung itu, jadual perjalanan yang mana pun encik pilih.
        - mana pun jadual perjalanan yang encik pilih, encik akan menginap dua malam di semenanjung itu.
    story.1:
      say: S Omar=omar | V berjanji=promise | R kepada=to:kepada anak_perempuannya=daughter+his | L2 bahawa=that-clause | S2 dia=he | V2 akan=FUTURE bermain=play-music | O2 gitar=guitar | P2 di=at majlisnya=party+her , | S3 apa_pun=whatever yang=LINKER | V3 berlaku=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T pada=on:pada hari=day itu=that , | S dia=he | V tidak=not dapat=can:dapat menemui=find | O gitarnya=guitar+his | L2 walaupun=although>no-matter | M2@manner-before-verb sudah=already puas=satisfied:puas>hard-adv | V2 mencari=search .
    story.3:
      say: L2 sama_ada=whether | S2 awak=you | V2 ada=have:ada | O2 alat_muzik=instrument | X2@negation-last atau=or tidak=not , | S sepuluh=ten orang=CLASSIFIER kanak-kanak=child | V sedang=PROGRESSIVE menantikan=expect:menantikan | O konsert=concert .
    story.4:
      say: S dia=he | V mengagihkan=hand-out | O periuk=pot dan=and sudu=spoon kayu=wooden , | L2 dan=and | S2 konsert=concert spontan=spontaneous itu=DEFINITE | V2 mencapai=reach:mencapai | O2 kejayaan=success luar_biasa=phenomenal .
      clauses: 2=main
    story.5:
      say: S itulah=that+EMPHASIS | C benda=thing terbaik=good+SUPERLATIVE | S2 yang=RELATIVE | T2 pernah=ever | V2 keluar=exit>come | P2 dari=from periuk=pot awak=your .
      clauses: 2=in-C
  questions:
    - Apakah masalah Omar? | Gitarnya hilang. | Tangannya cedera. | Dia lupa lagu-lagunya.
    - Apakah yang dilakukan oleh kanak-kanak itu dengan periuk? | Bermain muzik. | Memasak sup. | Membina menara.

hindsight:
  title: Imbas kembali
  patterns:
    another-present:
      name: Membayangkan hari ini jika masa lalu berbeza
      shape:
        - kalaulah S V T , tentu S V sekarang
      notes: mixed-condition unreal-result-with(tentu)
    deducing-the-past:
      name: Menyimpulkan apa yang berlaku
      shape:
        - S pasti telah V
        - S mungkin telah V
        - tidak mungkin S sudah V
      notes: past-deduction-with(pasti) past-deduction-with(mungkin)
  sentences:
    another-present.1:
      say: L2 kalaulah=if:kalaulah@mixed-condition | S2 saya=i | V2 mengecas=charge-battery | O2 telefon=phone [ saya=my ] | T2 malam_tadi=last-night , | X [ tentu=CONDITIONAL ] | S kita=we:kita | V tidak=not sesat=lost | T sekarang=now .
      also:
        - L2 (T2 S2-V2-O2) , ((X S T) V / (X S) V T)
        - (X S) V T L2 S2 V2 O2 T2
        - (X S T) V L2 (T2 S2-V2-O2)
      not: tentu > tertentu / menentukan / ketentuan @unreal-result-with(tentu)
    another-present.2:
      say: L2 kalau=if:kalau@mixed-condition | S2 [ awak=you ] | V2 memakai=wear | O2 kasut=shoe [ yang=LINKER ] lebih=more baik=good , | X [ tentu=CONDITIONAL ] | S kaki=foot awak=your | V tidak=not melepuh=blister:melepuh | T sekarang=now .
      also:
        - L2 S2 V2 O2 , ((X S T) V / S X V T)
        - (X S) V T L2 S2 V2 O2
        - (X S T) V L2 S2 V2 O2
      not: kalau > sama_ada / bahawa / adalah @unreal-past-with(kalau)
    another-present.3:
      say: S dia=he | X tentu=CONDITIONAL | V [ sudah=already ] menjadi=become>be | C tukang_kayu=carpenter | T hari_ini=today | L2 seandainya=if:seandainya@mixed-condition | S2 [ dia=he ] | V2 menamatkan=finish:menamatkan | O2 perantisannya=apprenticeship+his .
      also:
        - ((X S T) V C / X S V C T) L2 S2 V2 O2
        - L2 S2 V2 O2 , ((X S T) V C / (X S) V C T)
        - dia sudah tentu menjadi tukang kayu hari ini seandainya dia menamatkan perantisannya.
        - seandainya dia menamatkan perantisannya, sudah tentu dia menjadi tukang kayu hari ini.
        - seandainya dia menamatkan perantisannya, dia sudah tentu menjadi tukang kayu hari ini.
        - sudah tentu dia menjadi tukang kayu hari ini seandainya dia menamatkan perantisannya.
    another-present.4:
      say: L2 seandainya=if:seandainya@mixed-condition | S2 [ mereka=they ] | V2 tidak=not menyia-nyiakan=squander | O2 harta_pusaka=inheritance [ mereka=their ] , | X [ tentu=CONDITIONAL ] | S mereka=they | V masih=still memiliki=own-verb | O dusun=orchard [ itu=DEFINITE ] .
      also:
        - L2 S2 V2 O2 , S X V O
        - (X S) V O L2 S2 V2 O2
        - seandainya mereka tidak menyia-nyiakan harta pusaka mereka itu, tentu mereka masih memiliki dusun.
      not: seandainya > andaian / sama_ada / bahawa @unreal-past-with(seandainya)
    another-present.5:
      say: X [ adakah=QUESTION ] | S Sara=sara | V [ akan=CONDITIONAL ] menjadi=become>be | C doktor=doctor | T hari_ini=today | L2 seandainya=if:seandainya@mixed-condition | S2 ibu_bapanya=parent+her | X2 tidak=not | V2 berkorban=sacrifice-verb | M2 begitu=so-degree banyak=much ?
      also:
        - L2 S2 X2 (V2 M2) , X (S-V-C T)
        - X (S-V-C T) L2 S2 X2 (V2 M2)
    deducing-the-past.1:
      say: S seseorang=someone | X pasti=must-deduction@past-deduction-with(pasti) | V [ telah=PAST ] makan=eat | O kek=cake [ itu=DEFINITE ] | L2 kerana=because | V2 [ ada=exist ] | S2 serdak=crumb | P2 di_merata_tempat=everywhere .
      also:
        - (X S) V O L2 ((V2 S2) P2 / P2 V2 S2)
        - L2 V2 S2 P2 , (X S) V O
        - pasti ada seseorang telah makan kek itu kerana serdak di merata tempat.
      not: pasti > memastikan / kepastian / perlu @past-deduction-with(pasti)
    deducing-the-past.2:
      say: S pasport=passport awak=your | X tidak=not mungkin=may>can@past-deduction-with(tidak_mungkin) | V [ sudah=already ] tamat_tempoh=expire | L2 kerana=because | S2 awak=you | V2 baru=just:baru>only memperbaharuinya=renew+it | T2 tahun=year lepas=last-previous .
      also:
        - (X S) V L2 (S2-V2 T2)
        - L2 S2 V2 T2 , (S X) V
        - pasport awak tidak mungkin sudah tamat tempoh kerana baru tahun lepas awak memperbaharuinya.
        - tidak mungkin pasport awak sudah tamat tempoh kerana baru tahun lepas awak memperbaharuinya.
        - pasport awak tidak mungkin sudah tamat tempoh kerana awak baru tahun lepas memperbaharuinya.
    deducing-the-past.3:
      say: S saya=i | X mungkin=may@past-deduction-with(mungkin) | V [ telah=PAST ] tersalah_letak=misplace | O resit=receipt [ itu=DEFINITE ] | L2 semasa=while | V2 mengemas=tidy-verb | O2 pejabat=office .
      also:
        - X S V O L2 V2 O2
        - L2 V2 O2 , (S X) V O
        - resit itu mungkin telah tersalah letak semasa saya mengemas pejabat.
        - mungkin resit itu telah tersalah letak semasa saya mengemas pejabat.
        - saya mungkin telah tersalah letak resit semasa mengemas pejabat itu.
      not: mungkin telah > mungkin mempunyai @past-with(telah) / memungkinkan telah @past-deduction-with(mungkin) / mungkin untuk telah @word-not-needed(untuk)
    deducing-the-past.4:
      say: S radiator=radiator | C sejuk=cold , | L2 jadi=so | S2 sistem_pemanas=heating | X2 pasti=must-deduction@past-deduction-with(pasti) | V2 [ telah=PAST ] terhenti=stop:terhenti | T2 [ pada=during:pada ] waktu_malam=night .
      clauses: 2=main
      also:
        - S C , L2 X2 S2 V2 T2
        - S C , L2 T2 S2 X2 V2
      not: pasti > memastikan / kepastian / perlu @past-deduction-with(pasti)
    deducing-the-past.5:
      say: S [ para=PLURAL ] pendaki_gunung=mountaineer | X mungkin=may@past-deduction-with(mungkin) | V [ telah=PAST ] berpatah_balik=turn-back | M kerana=because-of:kerana bentuk_muka_bumi=terrain [ yang=LINKER ] sukar=difficult .
      also:
        - X S V M
        - M , (S X) V
        - S , M , X V
    story.1:
      say: S Mia=mia | V menemui=find | O sejambak=one+bouquet:jambak bunga_violet=violet | P di=at pintu=door studionya=studio+her , | L2 tetapi=but | V2 tiada=none+exist | S2 sebarang=any nota=note .
      clauses: 2=main
    story.2:
      say: S seorang=INDEFINITE+CLASSIFIER peminat=admirer yang=LINKER pemalu=timid | V pasti=must-deduction telah=PAST meninggalkannya=leave-behind+they | R untuk=for awak=you | L2 lalu=and:lalu | V2 melarikan_diri=run-away .
      clauses: 2=main
    story.3:
      say: L2 kalaulah=if:kalaulah | S2 saya=i | V2 datang=come bekerja=work>work-noun | T2 tepat_pada_masanya=on-time , | X tentu=CONDITIONAL | S saya=i | V tahu=know | C3 siapa=who | S3 orangnya=person>it .
      clauses: 3=O
    story.4:
      say: S mereka=they | V meneka=speculate | T sepanjang=throughout>all hari=day , | L2 sehinggalah=until | S2 Omar=omar | V2 meluru_masuk=rush-in | V2b mencari=look-for | O2 hadiahnya=gift+his untuk=for Sara=sara .
    story.5:
      say: X pasti=must-deduction | S saya=i | V tertinggal=leave-behind:tertinggal | O bunga=flower itu=DEFINITE | P di_sini=here | L2 semasa=while | V2 mengikat=tie | O2 tali_kasut=shoelace !
  questions:
    - Bunga itu sebenarnya untuk siapa? | Sara. | Mia. | Nina.
    - Mengapakah agaknya Omar meletakkan bunga itu? | Untuk mengikat tali kasut. | Untuk menjawab telefon. | Untuk mencari kunci.

saying-it-briefly:
  title: Ringkas dan padat
  patterns:
    act-after-act:
      name: Menghubungkan perbuatan secara ringkas
      shape:
        - setelah V O , S V O
      notes: after-with(setelah) shared-subject
    accompanying-circumstance:
      name: Menambah apa yang berlaku serentak
      shape:
        - S V sambil V O
        - S V dengan …
      notes: accompanying-with(sambil) accompanying-with(dengan)
  sentences:
    act-after-act.1:
      say: L2 setelah=after:setelah@shared-subject | V2 meneliti=scrutinize | O2 setiap=every halaman=page kontrak=contract [ itu=DEFINITE ] , | S Puan_Novak=ms-novak | T akhirnya=finally | V menandatanganinya=sign+it .
      also:
        - L2 V2 O2 , T S V
        - (S T) V L2 V2 O2
        - S , L2 V2 O2 , T V
      not: setelah > mempunyai / di_belakang @after-with(setelah) / setelah untuk @word-not-needed(untuk)
    act-after-act.2:
      say: L2 kerana=because@shared-subject | V2 membesar=grow-up | P2 di=at Kanada=canada , | S saya=i | C [ sudah=already ] biasa=accustomed | M dengan=with musim_sejuk=winter [ yang=LINKER ] panjang=long dan=and dingin=cold:dingin .
      also:
        - S C M L2 V2 P2
        - kerana membesar di Kanada, saya sudah biasa dengan musim sejuk yang dingin dan panjang.
        - saya sudah biasa dengan musim sejuk yang dingin dan panjang kerana membesar di Kanada.
    act-after-act.3:
      say: L2 setelah=after:setelah@shared-subject | V2 mengubah_suai=renovate | O2 dapur=kitchen , | S kami=we | V tidak=not>none mempunyai=have | O wang=money [ lagi=again>remain ] | M untuk=for perabot=furniture baharu=new .
      also:
        - S V O M L2 V2 O2
        - setelah mengubah suai dapur, kami tidak lagi mempunyai wang untuk perabot baharu.
        - kami tidak lagi mempunyai wang untuk perabot baharu setelah mengubah suai dapur.
        - setelah mengubah suai dapur, kami tidak mempunyai wang untuk perabot baharu lagi.
    act-after-act.4:
      say: L2 setelah=after:setelah@shared-subject | V2 mengumpul=collect | O2 spesimen=specimen yang=LINKER cukup=enough , | S [ para=PLURAL ] penyelidik=researcher | V kembali=return | P ke=to makmal=laboratory .
      also:
        - S V P L2 V2 O2
        - setelah mengumpul cukup spesimen, para penyelidik kembali ke makmal.
        - para penyelidik kembali ke makmal setelah mengumpul cukup spesimen.
        - setelah cukup mengumpul spesimen, para penyelidik kembali ke makmal.
        - S , L2 V2 O2 , V P
      not: setelah > mempunyai / di_belakang @after-with(setelah) / setelah untuk @word-not-needed(untuk)
    act-after-act.5:
      say: L2 setelah=after:setelah@shared-subject | V2 ditipu=cheat-swindle+PASSIVE | T2 sekali=once , | S Tom=tom | T kini=now:kini | V berwaspada=wary | M terhadap=toward:terhadap tawaran=offer-noun [ yang=LINKER ] terlampau=unusually:terlampau murah=cheap .
      also:
        - L2 (V2 T2) , (T S) V M
        - (S T) V M L2 (V2 T2)
        - S , L2 (V2 T2) , T V M
      not: ditipu > penipu / penipuan @form-needed(PASSIVE) / menjadi ditipu @word-not-needed(menjadi)
    accompanying-circumstance.1:
      say: S Leo=leo | V berlari=run | P di_sepanjang=along:di_sepanjang platform=platform | L2 sambil=while:sambil@accompanying-with(sambil) | V2 menggenggam=clutch | O2 tiketnya=ticket+his | M2 dengan=with sebelah=one:sebelah tangan=hand .
      also:
        - L2 V2 O2 M2 , S V P
        - S , L2 V2 O2 M2 , V P
        - Leo berlari di sepanjang platform dengan sebelah tangan menggenggam tiketnya.
        - Leo berlari di sepanjang platform sambil sebelah tangan menggenggam tiketnya.
      not: sambil > kepada / bahawa @accompanying-with(sambil) / sambil untuk @word-not-needed(untuk)
    accompanying-circumstance.2:
      say: S kami=we | V menunggu=wait | O bas=bus terakhir=last | M dengan=with@accompanying-with(dengan) jari=finger [ yang=LINKER ] kebas=numb [ kerana=because-of:kerana ] kesejukan=cold-noun .
      also: M , S V O
    accompanying-circumstance.3:
      say: S dua=two [ orang=CLASSIFIER ] sahabat=friend:sahabat tua=elderly [ itu=DEFINITE ] | V duduk=sit | P di=at taman=garden | L2 [ sambil=while:sambil@accompanying-with(sambil) ] | V2 mengenang=reminisce | O2 zaman_muda=youth [ mereka=their ] .
      also:
        - L2 V2 O2 , S V P
        - dua orang sahabat tua duduk di taman itu sambil mengenang zaman muda mereka.
        - S V L2 V2 O2 P
      not: sambil > kepada / bahawa / oleh @accompanying-with(sambil)
    accompanying-circumstance.4:
      say: S saya=i | V tidak=not dapat=can:dapat menumpukan_perhatian=concentrate | M pada=on:pada kerja=work-noun [ saya=my ] | L2 dengan=with@accompanying-with(dengan) | S2 kereta=car | V2 membunyikan_hon=honk | P2 di_luar=outside-of tingkap=window [ saya=my ] .
      also:
        - L2 S2 (V2 P2) , S V M
        - S V M L2 S2 P2 V2
    accompanying-circumstance.5:
      say: S [ para=PLURAL ] penumpang=passenger | V meninggalkan=leave:meninggalkan | O kereta_api=train [ yang=LINKER ] pengap=stuffy [ itu=DEFINITE ] | L2 sambil=while:sambil@accompanying-with(sambil) | V2 merungut=grumble | M2 tentang=about kelewatan=delay [ yang=LINKER ] lama=long:lama .
      also:
        - L2 V2 M2 , S V O
        - para penumpang meninggalkan kereta api yang pengap sambil merungut tentang kelewatan yang lama itu.
        - para penumpang itu meninggalkan kereta api yang pengap sambil merungut tentang kelewatan yang lama.
        - S , L2 V2 M2 , V O
      not: sambil > kepada / bahawa / oleh @accompanying-with(sambil)
    story.1:
      say: L2 setelah=after:setelah | V2 menutup=close | O2 restoran=restaurant | T2 malam=night itu=that , | S Tom=tom | V terdengar=hear:terdengar | O sesuatu=something | Vb berkerisik=rustle | P di_celah=among:di_celah kotak-kotak=box+PLURAL .
    story.2:
      say: S dia=he | V mengendap=creep | P ke_arah=toward bunyi=noise itu=DEFINITE | M dengan=with jantung=heart berdebar-debar=pound-beat | Mb dan=and kuali=frying-pan di=at tangan=hand .
    story.3:
      say: M bukannya=instead-of pencuri=thief , | S dia=he | V menemui=find | O seekor=INDEFINITE+CLASSIFIER anak_kucing=kitten terbiar=stray | S2 yang=RELATIVE | V2 sedang=PROGRESSIVE menggigit=gnaw | O2 sepotong=one+piece roti=bread .
      clauses: 2=in-O
    story.4:
      say: L2 setelah=after:setelah | V2 makan=eat | O2 ikan=fish terbaik=good+SUPERLATIVE Tom=tom , | S tetamu=guest kecil=small itu=DEFINITE | V tertidur=fall-asleep | P di_dalam=in:di_dalam topinya=hat+his .
    story.5:
      say: T kini=now:kini | S penggemar_makanan=gourmet yang=LINKER kecil=tiny itu=DEFINITE | V menjamu_selera=dine | P di_situ=there:di_situ | Tb setiap=every malam=evening | L2 dan=and | T2@frequency-before-verb tidak_pernah=never | V2 membayar=pay | O2 bil=bill .
      clauses: 2=main
  questions:
    - Apakah punca bunyi itu? | Anak kucing. | Pencuri. | Landak.
    - Di manakah tetamu itu tertidur? | Di dalam topi Tom. | Di dalam kotak. | Di dalam kuali.

reports:
  title: Laporan
  patterns:
    naming-an-action:
      name: Menjadikan perbuatan sebagai kata nama
      shape:
        - pemulihan … V O
        - pemeriksaan … V O
      notes: action-as-noun-with(pemulihan) owner-after-thing
    formal-links:
      name: Menghubungkan idea secara formal
      shape:
        - berikutan … , S V
        - selaras dengan … , S V
        - dari segi … , S C
      notes: formal-link-with(memandangkan) formal-link-with(berikutan)
  sentences:
    naming-an-action.1:
      say: S pemulihan=restoration@action-as-noun-with(pemulihan) jambatan=bridge lama=old [ itu=DEFINITE ] | V [ akan=FUTURE ] mengambil_masa=take-time | M sekurang-kurangnya=at-least | T dua=two tahun=year .
      also:
        - S V T M
        - S M V T
        - pemulihan jambatan lama itu akan sekurang-kurangnya mengambil masa dua tahun.
      not: pemulihan > dipulihkan / pulih / terpulih @form-needed(VERBAL_NOUN)
    naming-an-action.2:
      say: S perobohan=demolition@action-as-noun-with(perobohan) teater=theater [ itu=DEFINITE ] | V mencetuskan=provoke | O gelombang=wave aduan=complaint [ daripada=from:daripada ] penduduk=resident tempatan=local .
      not: perobohan > dirobohkan / roboh / robohkan @form-needed(VERBAL_NOUN)
    naming-an-action.3:
      say: S pemeriksaan=inspection@action-as-noun-with(pemeriksaan) peralatan=equipment [ secara=ADVERBIAL ] berkala=regular | V mengurangkan=reduce | O kemungkinan=likelihood kemalangan=accident | M dengan_ketara=substantially .
      also:
        - S (M V) O
        - pemeriksaan berkala peralatan mengurangkan kemungkinan kemalangan dengan ketara.
        - pemeriksaan berkala peralatan dengan ketara mengurangkan kemungkinan kemalangan.
        - pemeriksaan berkala peralatan mengurangkan dengan ketara kemungkinan kemalangan.
    naming-an-action.4:
      say: S kerjasama=collaboration kami=our dengan=with universiti=university [ itu=DEFINITE ] | V membawa_kepada=lead-to | O penemuan=discovery@action-as-noun-with(penemuan) spesies=species baharu=new .
      also: kerjasama kami dengan universiti membawa kepada penemuan spesies baharu itu.
      not: penemuan > menemui / bertemu @form-needed(VERBAL_NOUN) / pertemuan @word-for-this-sense(penemuan,pertemuan)
    naming-an-action.5:
      say: S penggantungan=suspension@action-as-noun-with(penggantungan) perkhidmatan=service-transport feri=ferry | V [ telah=PAST ] menyebabkan=leave-in-state | O beberapa=a-few [ buah=CLASSIFIER ] kampung=village | C terpencil=isolated | M sepenuhnya=completely .
      also: S V O M C
    formal-links.1:
      say: M memandangkan=in-view-of@formal-link-with(memandangkan) [ terdapat=exist:terdapat ] kerosakan=damage struktur=structural , | S perpustakaan=library | V [ akan=FUTURE ] [ kekal=remain ] | C ditutup=close+PASSIVE>closed | T sehingga_dimaklumkan_kelak=indefinitely .
      also: S V C T M
      not: memandangkan > pemandangan / dipandang / berpandangan @formal-link-with(memandangkan)
    formal-links.2:
      say: S saya=i | V menulis=write | M berhubung_dengan=with-regard-to@formal-link-with(berhubung_dengan) invois=invoice | S2 yang=RELATIVE | E2 tuan=you:tuan+POLITE | V2 hantar=send+OBJECT_VOICE | T2 minggu=week lepas=last-previous .
      clauses: 2=in-M
    formal-links.3:
      say: M berikutan=owing-to@formal-link-with(berikutan) kerosakan=malfunction teknikal=technical , | S kami=we | V terpaksa=must:terpaksa menangguhkan=postpone | O janji_temu=appointment encik=your:encik+POLITE .
      also: S V O M
      not: berikutan > pengikut / ikutan / diikuti @formal-link-with(berikutan)
    formal-links.4:
      say: M selaras=in-accordance-with:selaras@formal-link-with(selaras_dengan) dengan=with peraturan=rule baharu=new , | S semua=all pemohon=applicant | V mesti=must memenuhi=meet-satisfy | O kriteria=criterion [ yang=LINKER ] sama=same .
      also:
        - S V O M
        - selaras dengan peraturan yang baharu, semua pemohon mesti memenuhi kriteria sama.
        - S , M , V O
      not: dengan > kepada / oleh / dari @fixed-expression(selaras_dengan)
    formal-links.5:
      say: M dari_segi=in-terms-of@formal-link-with(dari_segi) kos=cost-noun , | S perbezaan=difference [ antara=between ] kedua-dua=both>two pilihan=option [ itu=DEFINITE ] | C tidak_ketara=negligible .
      also:
        - S (M C)
        - perbezaan dari segi kos antara kedua-dua pilihan itu tidak ketara.
        - perbezaan kos antara kedua-dua pilihan itu tidak ketara.
    story.1:
      say: S laporan=report Nina=nina | V menunjukkan=show | L2 bahawa=that-clause | S2 pembuangan=removal tumbuh-tumbuhan=vegetation liar=wild | V2 memudaratkan=detrimental | O2 lebah=bee di=at bandar=town itu=DEFINITE .
      clauses: 2=O
    story.2:
      say: M berdasarkan=in-view-of:berdasarkan keputusan=result ini=this , | S saya=i | V mengesyorkan=recommend | L2 agar=so-that:agar | S2 kita=we:kita | V2 mewujudkan=create | O2 padang_rumput=meadow | L3 tempat=where-link | S3 bunga_liar=wildflower | V3 dapat=can:dapat tumbuh_subur=flourish .
      clauses: 2=O 3=in-O2
    story.3:
      say: M berikutan=owing-to kekangan=constraint kewangan=financial , | S pihak_bandaran=town:pihak_bandaran | X hanya=only | V mampu=can:mampu menawarkan=offer | O hadiah=prize untuk=for taman=garden yang=LINKER paling=most banyak=many lebahnya=bee+its .
    story.4:
      say: T selepas=after pemeriksaan=inspection sistematik=methodical terhadap=of:terhadap empat_puluh=forty buah=CLASSIFIER taman=garden , | S para=PLURAL juri=judge-contest | V mengumumkan=announce | O keputusan=decision mereka=their .
    story.5:
      say: S pemenangnya=winner+DEFINITE | V ialah=be | C Omar=omar , | S2 yang=RELATIVE | X2 cuma=simply | V2 terlupa=forget:terlupa memotong=cut | O2 rumputnya=grass+his | T2 sejak=since bulan=month April=april .
      clauses: 2=in-C
  questions:
    - Mengapakah padang rumput itu tidak diwujudkan? | Wang tidak cukup. | Tanah tidak cukup. | Laporan itu diragui.
    - Mengapakah Omar menang? | Dia tidak memotong rumput. | Dia menanam bunga ros. | Dia membeli lebah.

careful-claims:
  title: Kenyataan berhati-hati
  patterns:
    tendencies-and-appearances:
      name: Menyatakan kecenderungan dan tanggapan
      shape:
        - S cenderung V O
        - S nampaknya V O
      notes: tendency-with(cenderung) seeming-with(nampaknya)
    partial-denial:
      name: Menafikan sebahagian idea sahaja
      shape:
        - S tidak semestinya C
        - bukannya S C , S cuma V
        - tidak semua S C
      notes: partial-denial-with(tidak_semestinya) partial-denial-with(bukannya)
  sentences:
    tendencies-and-appearances.1:
      say: S orang=people yang=LINKER banyak_duduk=sedentary semasa=while bekerja=work>job | V cenderung=tend@tendency-with(cenderung) | Vb [ untuk=LINKER ] mengalami=suffer | O sakit=pain:sakit belakang=back-body dan=and keletihan=fatigue .
      also: orang yang banyak duduk semasa bekerja cenderung untuk mengalami keletihan dan sakit belakang.
      not: untuk > ke / oleh / bahawa @verb-linker(untuk)
    tendencies-and-appearances.2:
      say: S ubat=medicine baharu=new [ itu=DEFINITE ] | X nampaknya=seem:nampaknya@seeming-with(nampaknya) | V melegakan=alleviate | O kesakitan=pain | L2 tanpa=without | V2 [ menyebabkan=cause ] | O2 kesan_sampingan=side-effect [ yang=LINKER ] serius=serious .
      also:
        - X S V O L2 V2 O2
        - ubat yang baharu itu nampaknya melegakan kesakitan tanpa menyebabkan kesan sampingan serius.
      not: nampaknya > menampakkan / ternampak @seeming-with(nampaknya) / nampaknya ke @word-not-needed(ke)
    tendencies-and-appearances.3:
      say: S saya=i | V cenderung=tend@tendency-with(cenderung) | Vb [ untuk=LINKER ] mempercayai=trust | O gerak_hati=intuition [ saya=my ] | L2 apabila=when-link | S2 [ saya=i ] | V2 perlu=must:perlu membuat_keputusan=decide | M2 dengan_cepat=quickly .
      also:
        - L2 S2 V2 M2 , S V Vb O
        - saya cenderung untuk mempercayai gerak hati saya apabila saya perlu dengan cepat membuat keputusan.
    tendencies-and-appearances.4:
      say: S lukisan=painting ini=this | X nampaknya=seem:nampaknya@seeming-with(nampaknya) | V menggambarkan=portray | O [ sebuah=INDEFINITE+CLASSIFIER ] keluarga=family petani=peasant | S2 [ yang=RELATIVE ] | V2 pulang=return:pulang | P2 dari=from ladang=field .
      clauses: 2=in-O
      also: X S V O S2 V2 P2
    tendencies-and-appearances.5:
      say: S pelajar=student | V lebih=more cenderung=tend>likely@tendency-with(cenderung) | Vb [ untuk=LINKER ] mengelamun=daydream | L2 apabila=when-link | S2 pelajaran=lesson | C2 panjang=long dan=and membosankan=monotonous .
      also:
        - L2 S2 C2 , S V Vb
        - pelajar lebih cenderung untuk mengelamun apabila pelajaran membosankan dan panjang.
        - apabila pelajaran membosankan dan panjang, pelajar lebih cenderung untuk mengelamun.
      not: untuk > ke / oleh / bahawa @verb-linker(untuk)
    partial-denial.1:
      say: S bahan=material [ yang=LINKER ] mahal=expensive | X tidak=not semestinya=necessarily@partial-denial-with(tidak_semestinya) | C lebih=more tahan_lama=durable | M daripada=than bahan=material yang=LINKER murah=cheap .
      also:
        - X S C M
        - bahan yang mahal tidak semestinya lebih tahan lama daripada bahan murah.
        - tidak semestinya bahan yang mahal lebih tahan lama daripada bahan murah.
        - bahan yang mahal tidak semestinya lebih tahan lama daripada yang murah.
        - tidak semestinya bahan yang mahal lebih tahan lama daripada yang murah.
      not: tidak > jangan / tanpa / tiada @fixed-expression(tidak_semestinya)
    partial-denial.2:
      say: X@negation-before-denied bukannya=not:bukan@partial-denial-with(bukannya) | S saya=i | C sinis=cynical ; | S2 saya=i | X2 cuma=simply | V2 memerlukan=need | O2 bukti=evidence yang=LINKER boleh_dipercayai=credible .
      clauses: 2=main
      also: (S X) C ; (S2 X2) V2 O2
      not: bukannya > tidaknya / jangan / tanpa @partial-denial-with(bukannya)
    partial-denial.3:
      say: S tidak=not@partial-denial-with(tidak_semua) semua=all>everything [ perkara=matter ] | S2 yang=RELATIVE | V2 boleh=can dilakukan=do+PASSIVE | M2 [ oleh=by ] syarikat=company | M2b secara_sah=legally | V [ adalah=be:adalah ] | C beretika=ethical .
      clauses: 2=in-S
      also: S S2 (V2 M2b) M2 V C
    partial-denial.4:
      say: S kami=we | X tidak=not | V yakin=convinced | M sepenuhnya=entirely@partial-denial-with(sepenuhnya) | L2 [ bahawa=that-clause ] | S2 kelebihannya=advantage+its | V2 mengatasi=outweigh:mengatasi | O2 kelemahannya=drawback+its .
      clauses: 2=O
      also: S X M V L2 S2 V2 O2
    partial-denial.5:
      say: S pakar=expert [ yang=LINKER ] paling=most berpengetahuan=knowledgeable | X tidak=not semestinya=necessarily>always@partial-denial-with(tidak_semestinya) | C guru=teacher [ yang=LINKER ] terbaik=good+SUPERLATIVE .
      also: X S C
      not: tidak > jangan / tanpa / tiada @fixed-expression(tidak_semestinya)
    story.1:
      say: M dengan=with rasa=feel:rasa gelisah=apprehensive , | S Leo=leo | V meminta=ask-request | O pendapat=opinion jujur=candid Sara=sara | Mb tentang=about bab=chapter pertama=first novelnya=novel+his .
    story.2:
      say: S bab=chapter itu=DEFINITE | X bukannya=not:bukan | C teruk=bad , | L2 tetapi=but | S2 heroin=heroine awak=your | V2 cenderung=tend menyindir=sarcastic:menyindir | M2 dengan=with amat=terribly tajam=sharp .
      clauses: 2=main
    story.3:
      say: S itu=that | X tidak=not semestinya=necessarily | C suatu=INDEFINITE kelemahan=flaw , | L2 kerana=because | S2 dia=she | X2 juga=also | V2 menyelamatkan=save | O2 nyawa=life:nyawa | T2 setiap=every hari=day .
    story.4:
      say: S Sara=sara | V terus=continue membaca=read | L2 dan=and | V2 mendapati=discover:mendapati | S3 heroin=heroine itu=DEFINITE | V3 mempunyai=have | O3 suami=husband pelupa=forgetful yang=LINKER memiliki=own-verb>with gitar=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X setelah_difikirkan_semula=on-reflection , | Xb nampaknya=seem:nampaknya | S dia=she | C wanita=woman yang=LINKER sangat=very tajam_akal=perceptive | M dengan=with kesabaran=patience yang=LINKER tidak_terhingga=immense .
  questions:
    - Apakah yang dikritik oleh Sara pada mulanya? | Sindiran heroin. | Jalan cerita yang perlahan. | Huraian yang panjang.
    - Mengapakah Sara berubah fikiran? | Dia sedar watak itu ialah dirinya. | Leo menulis semula bab itu. | Omar memuji buku itu.

negotiating:
  title: Berunding
  patterns:
    setting-terms:
      name: Menetapkan syarat perjanjian
      shape:
        - S V O dengan syarat S V
        - S V O asalkan S V
      notes: provided-with(dengan_syarat) provided-with(asalkan)
    taking-precautions:
      name: Mengambil langkah berjaga-jaga
      shape:
        - S V O kalau-kalau S V
        - S mesti V ; jika tidak , S akan V
      notes: in-case-with(kalau-kalau) otherwise-with(jika_tidak)
  sentences:
    setting-terms.1:
      say: S kami=we | V [ akan=FUTURE ] menandatangani=sign | O kontrak=contract [ itu=DEFINITE ] | L2 dengan_syarat=on-condition-that@provided-with(dengan_syarat) | S2 encik=you:encik+POLITE | V2 membaiki=repair | O2 saluran_paip=plumbing .
      also:
        - L2 S2 V2 O2 , S V O
        - kami akan menandatangani kontrak dengan syarat encik membaiki saluran paip itu.
      not: dengan_syarat > di syarat / ke syarat / oleh syarat @fixed-expression(dengan_syarat)
    setting-terms.2:
      say: S saya=i | V [ akan=FUTURE ] bertukar=swap | O syif=shift | M dengan=with awak=you | L2 asalkan=provided-that@provided-with(asalkan) | S2 awak=you | V2 memberitahu=tell | R2 pengurus=manager | T2 terlebih_dahulu=beforehand .
      also:
        - L2 S2 (V2-R2 T2) , S V O M
        - S V O M L2 S2 T2 V2 R2
      not: asalkan > berasal / disediakan / bahawa @provided-with(asalkan)
    setting-terms.3:
      say: S pelawat=visitor | V boleh=may-allowed memasuki=enter | O makmal=laboratory | L2 dengan_syarat=on-condition-that@provided-with(dengan_syarat) | S2 [ mereka=they ] | V2 mematuhi=comply | O2 peraturan=rule keselamatan=safety .
      also: L2 S2 V2 O2 , S V O
    setting-terms.4:
      say: S dia=she | V mewasiatkan=bequeath | O rumahnya=house+her | R kepada=to:kepada pihak_bandaran=town:pihak_bandaran | L2 dengan_syarat=on-condition-that@provided-with(dengan_syarat) | S2 [ ia=it ] | V2 dijadikan=make:menjadikan+PASSIVE>become | C2 perpustakaan=library .
      also:
        - L2 S2 V2 C2 , S V O R
        - S V R O L2 S2 V2 C2
    setting-terms.5:
      say: S bank=bank | V akan=FUTURE membiayai=finance-verb | O projek=project [ itu=DEFINITE ] | L2 asalkan=provided-that@provided-with(asalkan) | S2 [ seorang=INDEFINITE+CLASSIFIER ] jurutera=engineer berpengalaman=experienced | V2 menyelianya=oversee+it .
      also:
        - L2 S2 V2 , S V O
        - bank itu akan membiayai projek asalkan seorang jurutera berpengalaman menyelianya.
      not: asalkan > berasal / kepada / bahawa @provided-with(asalkan)
    taking-precautions.1:
      say: V simpan=keep+IMPERATIVE | O salinan=copy perjanjian=agreement [ itu=DEFINITE ] | L2 kalau-kalau=in-case@in-case-with(kalau-kalau) | S2 kontraktor=contractor [ itu=DEFINITE ] | V2 berubah_fikiran=change-mind .
      also: L2 S2 V2 , V O
      not: kalau-kalau > sama_ada / kepada / di kes @in-case-with(kalau-kalau)
    taking-precautions.2:
      say: S kita=we:kita | V mesti=must mengesahkan=confirm | O tempahan=booking | T hari_ini=today ; | L2 jika_tidak=otherwise@otherwise-with(jika_tidak) , | S2 kita=we:kita | V2 [ akan=FUTURE ] kehilangan=forfeit | O2 deposit=deposit .
      clauses: 2=main
      also: (T S) V O ; L2 , S2 V2 O2
      not: jika_tidak > tidak jika / jika tanpa / jika jangan @fixed-expression(jika_tidak)
    taking-precautions.3:
      say: S saya=i | V [ telah=PAST ] membawa=bring | O beberapa=a-few sampel=sample | L2 kalau-kalau=in-case@in-case-with(kalau-kalau) | S2 pelanggan=client | V2 mahu=want membandingkan=compare | O2 warna=color .
      also: L2 S2 V2 O2 , S V O
    taking-precautions.4:
      say: S awak=you | V mesti=must tawar-menawar=haggle | P di=at pasar=market ini=this ; | L2 jika_tidak=otherwise@otherwise-with(jika_tidak) , | S2 awak=you | V2 [ akan=FUTURE ] membayar=pay | M2 dua_kali_ganda=twice:dua_kali_ganda .
      clauses: 2=main
      also: P S V ; L2 , S2 V2 M2
      not: jika_tidak > tidak jika / jika tanpa / jika jangan @fixed-expression(jika_tidak)
    taking-precautions.5:
      say: X [ sila=please:sila ] | V rumuskan=formulate+IMPERATIVE | O keperluan=requirement [ anda=your:anda ] | M dengan_jelas=clearly ; | L2 jika_tidak=otherwise@otherwise-with(jika_tidak) , | S2 salah_faham=misunderstanding | V2 akan=FUTURE timbul=arise | T2 dari=from awal=outset .
      clauses: 2=main
      also: X V (O M) ; L2 , ((S2 V2) T2 / T2 (S2 V2))
    story.1:
      say: S Mia=mia | V mahu=want menyewa=rent-verb | O bengkel=workshop kosong=empty Encik_Silva=mr-silva | L2 tetapi=but | V2 bimbang=fear-verb | S3 harganya=price+its | C3 terlalu_mahal=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S dia=she | V menyediakan=prepare | O ucapan=speech yang=LINKER panjang_lebar=elaborate:panjang_lebar | L2 kalau-kalau=in-case | V2 perlu=must:perlu tawar-menawar=haggle | M2 dengannya=with+he .
    story.3:
      say: S Mia=mia>you | V boleh=may-allowed menggunakannya=use+it | M secara_percuma=for-free , | L2 dengan_syarat=on-condition-that | S2 Mia=mia>you | V2 minum=drink | O2 teh=tea | M2 dengan=with saya=i | T2 setiap=every hari_Ahad=sunday .
    story.4:
      say: S encik=you:encik | V mesti=must membenarkan=let | O saya=i | Vb membawa=bring | Ob kek=cake ; | L2 jika_tidak=otherwise , | S2 saya=i | V2 tidak=not dapat=can:dapat menerima=accept | O2 tawaran=offer-noun encik=your:encik .
      clauses: 2=main
    story.5:
      say: S acara_minum_teh=tea:acara_minum_teh mereka=their pada=on:pada hari_Ahad=sunday | V menjadi=become | C satu-satunya=only-adj janji_temu=appointment | S2 yang=RELATIVE | T2 tidak_pernah=never | V2 lewat=late dihadiri=attend+PASSIVE | M2 oleh=by Mia=mia .
      clauses: 2=in-C
  questions:
    - Apakah balasan yang diminta oleh Encik Silva? | Teman pada hari Ahad. | Bantuan di taman. | Sedikit sewa.
    - Mia berkeras mahu melakukan apa? | Membawa kek. | Mengecat dinding. | Menandatangani kontrak.

drama:
  title: Saat dramatik
  patterns:
    instant-succession:
      name: Satu peristiwa sejurus selepas yang lain
      shape:
        - baru sahaja S V , S sudah V
        - sebaik sahaja S V , S terus V
      notes: as-soon-as-with(baru_sahaja) as-soon-as-with(sebaik_sahaja)
    not-until-then:
      name: Menegaskan lewatnya sesuatu berlaku
      shape:
        - setelah S V , barulah S V
      notes: only-after-with(barulah)
  sentences:
    instant-succession.1:
      say: L2 baru_sahaja=no-sooner@as-soon-as-with(baru_sahaja) | S2 kami=we | V2 menaiki=climb:menaiki | O2 kanu=canoe [ itu=DEFINITE ] , | S ia=it | V [ sudah=already ] mula=begin tenggelam=sink-verb .
      also: S2 L2 V2 O2 , S V
      not: baru_sahaja > terbaru hanya / sahaja terbaru / terbaru sahaja @fixed-expression(baru_sahaja)
    instant-succession.2:
      say: L2 sebaik_sahaja=as-soon-as>no-sooner@as-soon-as-with(sebaik_sahaja) | S2 ribut=storm | V2 melanda=reach:melanda | O2 bandar=town , | S lampu=light-lamp | V mula=begin berkelip-kelip=flicker .
      also: S V L2 S2 V2 O2
      not: sebaik_sahaja > baik sahaja / baik hanya / terbaik sahaja @fixed-expression(sebaik_sahaja)
    instant-succession.3:
      say: L2 baru_sahaja=hardly@as-soon-as-with(baru_sahaja) | S2 saya=i | V2 membuka=open | O2 pintu_pagar=gate , | S [ seekor=INDEFINITE+CLASSIFIER ] angsa=goose [ yang=LINKER ] garang=ferocious | V [ terus=immediately:terus ] menyerang=attack | O [ saya=i ] .
      also: S2 L2 V2 O2 , S V O
    instant-succession.4:
      say: L2 sebaik_sahaja=as-soon-as>no-sooner@as-soon-as-with(sebaik_sahaja) | S2 mereka=they | V2 membeli=buy | O2 saham=share-stock [ itu=DEFINITE ] , | S harganya=price+its | V [ terus=immediately:terus ] menjunam=plummet .
      also: S V L2 S2 V2 O2
      not: harganya > daripada harganya @word-not-needed(daripada) / bahawa harganya @word-not-needed(bahawa) / untuk harganya @word-not-needed(untuk)
    instant-succession.5:
      say: L2 baru_sahaja=barely:baru_sahaja@as-soon-as-with(baru_sahaja) | S2 Tom=tom | V2 meletakkan=put | O2 ikan=fish [ itu=DEFINITE ] | P2 di_atas=on:di_atas meja=table , | S kucing=cat [ itu=DEFINITE ] | V [ terus=immediately:terus ] menerkamnya=pounce+it .
      also:
        - S2 L2 V2 O2 P2 , S V
        - baru sahaja Tom meletakkan ikan di atas meja itu, kucing itu terus menerkamnya.
    not-until-then.1:
      say: L2 [ hanya=only ] setelah=after:setelah | S2 [ saya=i ] | V2 membayar=pay , | L@correlative-opens-main(barulah) barulah=then:barulah@only-after-with(barulah) | S saya=i | V sedar=realize | C3@opener-first(betapa) betapa=how:betapa naifnya=naive | S3 saya=i .
      clauses: 3=O
      also:
        - saya sedar betapa naifnya saya hanya setelah saya membayar.
        - L S V C3 S3 L2 S2 V2
      not: barulah > terbaru / pembaharuan / baru-baru @only-after-with(barulah)
    not-until-then.2:
      say: L2 setelah=after:setelah>until | S2 kabus=fog | V2 hilang=clear-disperse , | L@correlative-opens-main(barulah) barulah=then:barulah@only-after-with(barulah) | S kami=we | V melihat=see | O bayangan=silhouette istana=castle [ itu=DEFINITE ] .
      also:
        - setelah kabus itu hilang, barulah kami melihat bayangan istana.
        - L S V O L2 S2 V2
      not: barulah > terbaru / bahawa / baru-baru @only-after-with(barulah)
    not-until-then.3:
      say: T [ hanya=only ] selepas=after siasatan=investigation [ yang=LINKER ] panjang=long , | L barulah=then:barulah@only-after-with(barulah) | S pengarah=director [ itu=DEFINITE ] | V mengaku=admit:mengaku | Vb menerima=receive>take | O rasuah=bribe .
      also:
        - pengarah itu mengaku menerima rasuah hanya selepas siasatan yang panjang.
        - hanya selepas siasatan yang panjang itu, barulah pengarah mengaku menerima rasuah.
    not-until-then.4:
      say: S biji_benih=seed ini=this | V tidak=not akan=FUTURE bercambah=sprout | L2 sehingga=until@until-with(sehingga) | S2 tanah=soil | C2 cukup=enough hangat=warm .
      also: L2 S2 C2 , S V
    not-until-then.5:
      say: L2 [ hanya=only ] apabila=when-link | S2 [ kalian=you-plural ] | V2 sampai=reach | P2 [ di=at ] puncak=summit , | L@correlative-opens-main(barulah) barulah=then:barulah@only-after-with(barulah) | S kalian=you-plural | V [ dapat=can:dapat ] melihat=see | O seluruh=whole panorama=panorama .
      also: S V O L2 S2 V2 P2 ~L
      not: barulah > terbaru / bahawa / baru-baru @only-after-with(barulah)
    story.1:
      say: L2 baru_sahaja=no-sooner | S2 Leo=leo | V2 sampai=reach | P2 di=at jambatan=bridge , | S dia=he | V ternampak=see:ternampak | O tangan=hand kecil=small | P di_dalam=in:di_dalam sungai=river .
    story.2:
      say: M secara_spontan=instinctively , | S dia=he | V terjun=plunge | P ke_dalam=into air=water yang=LINKER sejuk_membeku=icy | L2 dan=and | V2 berjuang=fight | M2 bermati-matian=fiercely | M2b melawan=against arus=current-water .
      clauses: 2=main
    story.3:
      say: L2 setelah=after:setelah | V2 berenang=swim kembali=back , | L@correlative-opens-main(barulah) barulah=then:barulah>only | S dia=he | V menyedari=notice | L3 bahawa=that-clause | S3 dia=he | V3 telah=PAST menyelamatkan=rescue | O3 sebuah=INDEFINITE+CLASSIFIER anak_patung=doll besar=large .
      clauses: 3=O
    story.4:
      say: S keadaan=situation itu=DEFINITE | V kelihatan=seem | C menggelikan_hati=ludicrous | L2 sehinggalah=until | S2 anak_perempuan=daughter Sara=sara yang=LINKER kecil=small | V2 berlari=run | P2 ke_arahnya=toward+he | M2 sambil=while:sambil menangis=cry>tear .
    story.5:
      say: S dia=she | V mencari=search | O anak_patung=doll itu=that | T sepanjang=throughout>all hari=day , | L2 jadi=so | T2 sekarang=now | S2 awaklah=you+EMPHASIS | C2 wiranya=hero-brave+her .
      clauses: 2=main
  questions:
    - Apakah yang dikeluarkan oleh Leo dari sungai? | Anak patung. | Kanak-kanak. | Anjing.
    - Siapakah yang paling gembira dengan tindakan Leo? | Anak Sara. | Adik Tom. | Bos Mia.

likeness:
  title: Persamaan
  patterns:
    imagined-likeness:
      name: Membandingkan dengan sesuatu yang dibayangkan
      shape:
        - S V seolah-olah S V
      notes: as-if-with(seolah-olah)
    drawing-a-parallel:
      name: Membuat perbandingan selari
      shape:
        - sebagaimana S V O , begitulah S V O
      notes: just-as-with(sebagaimana) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S dia=he | V bercakap=talk:bercakap | M dengan=with rakan_sekerjanya=colleague+his | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 mereka=they | C2 orang_bawahannya=subordinate+his .
      not: seolah-olah > sebagai jika / olah-olah / bahawa @as-if-with(seolah-olah)
    imagined-likeness.2:
      say: S dia=she | V tersenyum=smile | M dengan_bongkak=smugly , | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 [ dia=she ] | V2 [ sudah=already ] tahu=know | O2 jawapannya=answer-noun+DEFINITE | T2 dari=from awal=beginning:awal .
      also:
        - (S-V M) , L2 ((S2 T2) V2 O2 / S2 V2 O2 T2)
        - S M V , L2 S2 V2 O2 T2
        - S V M , L2 S2 V2 T2 O2
    imagined-likeness.3:
      say: M mengapa=why | S awak=you | V memandang=look | O saya=i | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 saya=i | V2 [ telah=PAST ] mengatakan=say:mengatakan | O2 sesuatu=something yang=LINKER tidak_sensitif=insensitive ?
      not: seolah-olah > sebagai jika / olah-olah / daripada @as-if-with(seolah-olah)
    imagined-likeness.4:
      say: S mesin_basuh=washing-machine lama=old [ itu=DEFINITE ] | V berderum=rumble | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 kereta_api=train | V2 [ sedang=PROGRESSIVE ] melalui=pass:melalui+through | O2 dapur=kitchen .
      also: mesin basuh lama berderum seolah-olah kereta api sedang melalui dapur itu.
    imagined-likeness.5:
      say: S kita=we:kita | V menggunakan=use | O air=water | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 sumber=resource planet=planet [ kita=our:kita ] | C2 tidak_terhad=limitless .
      not: seolah-olah > sebagai jika / olah-olah / bahawa @as-if-with(seolah-olah)
    drawing-a-parallel.1:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 pelari=runner | V2 memerlukan=need | O2 stamina=stamina , | L@correlative-opens-main(begitulah) [ begitulah=thus ] | S penulis=writer | V memerlukan=need | O kesabaran=patience .
      also: S V O L2 S2 V2 O2
      not: sebagaimana > bagaimanakah / bagaimanapun / daripada @just-as-with(sebagaimana)
    drawing-a-parallel.2:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 [ sebuah=INDEFINITE+CLASSIFIER ] lagu=song | V2 dapat=can:dapat membangkitkan=evoke | O2 kenangan=memory-recollection , | C begitu=thus:begitu juga=also | S bau=smell-noun yang=LINKER dikenali=familiar .
      also:
        - L2 S2 V2 O2 , S C
        - sebagaimana sebuah lagu dapat membangkitkan kenangan, bau yang dikenali juga begitu.
        - bau yang dikenali juga dapat membangkitkan kenangan sebagaimana sebuah lagu.
        - sebagaimana sebuah lagu, bau yang dikenali juga dapat membangkitkan kenangan.
    drawing-a-parallel.3:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 parasit=parasite | V2 melemahkan=weaken | O2 pokok=tree , | L@correlative-opens-main(begitulah) [ begitulah=thus ] | S penipuan=deceit | V melemahkan=weaken | O persahabatan=friendship .
      also: S V O L2 S2 V2 O2
      not: sebagaimana > bagaimanakah / bahawa / daripada @just-as-with(sebagaimana)
    drawing-a-parallel.4:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 saya=i | V2 belajar=learn | M2 daripada=from:daripada pendahulu=predecessor [ saya=my ] , | L@correlative-opens-main(begitulah) [ begitulah=thus ] | S encik=you:encik+POLITE | V akan=FUTURE belajar=learn | M daripada=from:daripada saya=i .
      also: S V M L2 S2 V2 M2
      not: begitulah > tetapi / bahawa / kecuali @fixed-pair(sebagaimana,begitulah)
    drawing-a-parallel.5:
      say: S kanak-kanak=child | V bergantung=rely | R kepada=on:kepada ibu_bapa=parent [ mereka=their ] | M untuk=for [ mendapat=get ] rasa_selamat=reassurance , | L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 tumbuhan=plant | V2 bergantung=rely | R2 kepada=on:kepada cahaya=light .
      also:
        - L2 S2 V2 R2 , S V R M
        - M , S V R , L2 S2 V2 R2
    story.1:
      say: S perantis=apprentice baharu=new Tom=tom | V merenung=stare | O sosnya=sauce+her yang=LINKER hangus=burn-intransitive | L2 seolah-olah=as-if | S2 dunia=world | V2 sudah=already berakhir=end-verb:berakhir .
    story.2:
      say: L2 sebagaimana=just-as | S2 kanak-kanak=child | V2 belajar=learn berjalan=walk:berjalan | M2 dengan=with terjatuh=fall:terjatuh , | L@correlative-opens-main(begitulah) begitulah=thus | S tukang_masak=cook-noun | V belajar=learn | M melalui=through kesilapan=mistake .
    story.3:
      say: S dia=he | V mengeluarkan=take-out | O sebuah=INDEFINITE+CLASSIFIER kuali=frying-pan yang=LINKER hitam=black legam=completely:legam | L2 dan=and | V2 memegangnya=hold+it | L3 seolah-olah=as-if | S3 ia=it | C3 permata=gem berharga=precious .
      clauses: 2=main 3=under-2
    story.4:
      say: S saya=i | V menghanguskan=burn | O kuali=frying-pan ini=this | T pada=on:pada hari=day pertama=first saya=my sebagai=as tukang_masak=cook-noun , | L2 dan=and | S2 ahli_bomba=firefighter | V2 terpaksa=must:terpaksa datang=come | T2 dua_kali=twice .
      clauses: 2=main
    story.5:
      say: S dia=she | V ketawa=laugh | L2 lalu=and:lalu | V2 bermula=begin:bermula semula=again:semula , | L3 dan=and | T3 kini=now:kini | S3 dua=two buah=CLASSIFIER kuali=frying-pan hitam=black | V3 tergantung=hang | P3 di_atas=over dapur=stove .
      clauses: 2=main 3=main
  questions:
    - Mengapakah perantis itu sedih? | Sosnya hangus. | Dia memecahkan pinggan. | Tom menengkingnya.
    - Siapakah yang merosakkan kuali lama itu? | Tom. | Omar. | Nina.

degrees:
  title: Tahap
  patterns:
    even-less-likely:
      name: Menolak sesuatu yang lebih mustahil
      shape:
        - S tidak V O , apatah lagi …
      notes: let-alone-with(apatah_lagi)
    correcting-an-impression:
      name: Membetulkan tanggapan yang salah
      shape:
        - jauh daripada V , S malah V
        - S lebih … daripada …
      notes: far-from-with(jauh_daripada) not-so-much-with(lebih)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V hampir_tidak=barely mampu=can:mampu | Vb merebus=boil | O telur=egg , | L2 apatah_lagi=let-alone@let-alone-with(apatah_lagi) | V2 menyediakan=prepare | O2 makan_malam=dinner [ yang=LINKER ] rumit=elaborate .
      also: Vb O , S V , L2 V2 O2
      not: apatah_lagi > biar sendiri / lagi apatah / apatah juga @fixed-expression(apatah_lagi)
    even-less-likely.2:
      say: S saya=i | V tidak=not ada=have:ada | O masa=time | Vb [ untuk=for ] membaca=read | Ob sinopsis=synopsis , | Oc apatah_lagi=let-alone@let-alone-with(apatah_lagi) seluruh=whole lakon_layar=screenplay .
      not: apatah_lagi > biar sendiri / lagi apatah / apatah juga @fixed-expression(apatah_lagi)
    even-less-likely.3:
      say: S kita=we:kita | V tidak=not mampu=afford membeli=buy | O pangsapuri=apartment [ di=at ] pinggir_bandar=suburban , | Ob apatah_lagi=let-alone@let-alone-with(apatah_lagi) rumah=house [ di=at ] tepi_laut=waterfront .
    even-less-likely.4:
      say: S [ seorang=INDEFINITE+CLASSIFIER ] profesional=professional-noun pun=even | V tidak=not dapat=can:dapat bekerja=work | M dengan=with ketepatan=precision sedemikian=such , | X@long-phrase-last apatah_lagi=let-alone@let-alone-with(apatah_lagi) [ seorang=INDEFINITE+CLASSIFIER ] amatur=amateur .
      not: apatah_lagi > biar sendiri / lagi apatah / apatah juga @fixed-expression(apatah_lagi)
    even-less-likely.5:
      say: S dia=he | T tidak_pernah=never | V menunjukkan=show | O [ sebarang=any ] penyesalan=remorse , | L2 apatah_lagi=let-alone@let-alone-with(apatah_lagi) | V2 meminta_maaf=apologize | M2 atas=for:atas tingkah_lakunya=behavior+his yang=LINKER tidak_dapat_dimaafkan=inexcusable .
      also: T S V O , L2 V2 M2
    correcting-an-impression.1:
      say: L2 jauh_daripada=far-from@far-from-with(jauh_daripada) | V2 [ bersikap=act:bersikap ] bermusuhan=hostile , | S orang_kampung=villager | X [ malah=but-rather:malah ] | V menjemput=invite | O kami=we | Vb berkongsi=share | Ob hidangan=meal [ mereka=their ] .
      also:
        - L2 V2 , X S V O Vb Ob
        - S , L2 V2 , X V O Vb Ob
      not: jauh_daripada > jauh kepada / jauh oleh / jauh untuk @fixed-expression(jauh_daripada)
    correcting-an-impression.2:
      say: S nilai=value cincin=ring ini=this | C lebih=more@not-so-much-with(lebih) [ bersifat=be:bersifat ] sentimental=sentimental | M daripada=than kewangan=financial .
      also:
        - nilai cincin ini bersifat lebih sentimental daripada kewangan.
        - nilai cincin ini lebih sentimental daripada bersifat kewangan.
      not: daripada > sebagai / oleh / seperti @than-with(daripada)
    correcting-an-impression.3:
      say: L2 bukannya=far-from:bukannya@far-from-with(bukannya) | V2 menjimatkan=save-economize | O2 masa=time , | S prosedur=procedure birokratik=bureaucratic ini=this | X [ malah=but-rather:malah ] | V amat=enormously merumitkan=complicate | O kerja=work-noun kami=our .
      also:
        - S L2 V2 O2 , X V O
        - L2 V2 O2 , X S V O
    correcting-an-impression.4:
      say: S kejayaannya=success+her | V lebih=more@not-so-much-with(lebih) [ banyak=much ] berpunca=come:berpunca | M daripada=from:daripada usaha=work-noun:usaha [ yang=LINKER ] tekun=conscientious | Mb berbanding=than:berbanding nasib=luck .
      also:
        - kejayaannya berpunca lebih banyak daripada usaha yang tekun berbanding nasib.
        - Mb , S V M
    correcting-an-impression.5:
      say: L2 jauh_daripada=far-from@far-from-with(jauh_daripada) | C2 [ bersifat=be:bersifat ] cetek=superficial , | S buku=book puan=your:puan+POLITE | X [ malah=but-rather:malah ] | V membangkitkan=raise-question | O persoalan=question:persoalan [ yang=LINKER ] mendalam=profound tentang=about ketidakadilan=injustice .
      also:
        - S L2 C2 , X V O
        - L2 C2 , X S V O
      not: jauh_daripada > jauh kepada / jauh oleh / jauh untuk @fixed-expression(jauh_daripada)
    story.1:
      say: T sebelum=before syarahan=lecture umum=public pertamanya=first+her , | S Nina=nina | V tidak=not dapat=can:dapat bertenang=relax , | L2 apatah_lagi=let-alone | V2 tidur=sleep .
    story.2:
      say: S saya=i | C lebih=more takut=afraid | M akan=of:akan soalan=question profesor=professor eksentrik=eccentric itu=that | Mb daripada=than berucap=speak:berucap .
    story.3:
      say: S Nina=nina | C cemas=dismay:cemas | L2 apabila=when-link | S2 profesor=professor itu=DEFINITE | V2 mengerutkan_dahi=frown | T2 sepanjang=throughout syarahan=lecture , | L3 kemudian=then | V3 mengangkat=raise:mengangkat | O3 tangan=hand .
      clauses: 3=beside-2
    story.4:
      say: L2 bukannya=far-from:bukannya | V2 mengkritik=criticize | O2 penyelidikan=research Nina=nina>her , | S dia=he | V menyifatkannya=call-name:menyifatkan+it | C sebagai=as bernas=insightful | L3 dan=and | V3 menawarkan=offer | O3 kerjasama=collaboration>collaborate .
      clauses: 3=main
    story.5:
      say: S dia=he | V mengerutkan_dahi=frown | L2 hanya=only kerana=because | S2 cermin_matanya=glasses+his | V2 tertinggal=leave-behind:tertinggal | P2 di_dalam=in:di_dalam kereta_api=train .
  questions:
    - Apakah tawaran profesor itu? | Bekerjasama dengan Nina. | Menerbitkan syarahannya. | Membetulkan kesilapannya.
    - Mengapakah profesor itu mengerutkan dahi? | Cermin matanya tiada. | Dia kurang mendengar. | Dia sakit kepala.
