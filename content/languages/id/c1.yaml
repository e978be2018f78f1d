emphasis:
  title: Penegasan
  patterns:
    singling-out:
      name: Menonjolkan orang atau benda
      shape:
        - C+lah yang V O
        - di P+lah S V
      notes: single-out-with(-lah) emphasis-first word-needed(yang)
      forms: Nina menemukannya → Ninalah yang menemukannya
    leading-up:
      name: Mengantar ke inti pembicaraan
      shape:
        - yang saya V adalah C
        - yang V O adalah C
      notes: lead-up-with(yang) be-for-identity(adalah) object-voice
      forms: saya membutuhkan → yang saya butuhkan
  sentences:
    singling-out.1:
      say: C@emphasis-first Ninalah=nina+FOCUS@single-out-with(-lah) | S2@opener-first(yang) yang=RELATIVE | V2 menemukan=find | O2 fosil=fossil [ itu=that>DEFINITE ] | P2 [ di=at ] dekat=near jembatan=bridge tua=old .
      clauses: 2=S
      also:
        - Ninalah yang menemukan fosil di dekat jembatan tua itu.
        - P2 , C S2 V2 O2
      not: Ninalah yang > Ninalah siapa @word-for-this-sense(yang,siapa) / Ninalah bahwa @word-for-this-sense(yang,bahwa) / Ninalah yang dia @word-not-needed(dia)
    singling-out.2:
      say: C@emphasis-first kesederhanaan=simplicity desain=design inilah=this+FOCUS@single-out-with(-lah) | S2@opener-first(yang) yang=RELATIVE | V2 membuatnya=make+it | C2 begitu=so-degree indah=beautiful .
      clauses: 2=S
      not: inilah yang > inilah bahwa @word-for-this-sense(yang,bahwa) / inilah apa @word-for-this-sense(yang,apa) / inilah adalah @word-needed(yang)
    singling-out.3:
      say: C@emphasis-first Ibulah=mother+FOCUS>you@single-out-with(-lah) | S2@opener-first(yang) yang=RELATIVE | V2 menenangkan=reassure | O2 saya=i | L3 ketika=when-link | S3 [ saya=i ] | V3 ingin=want:ingin menutup=close | O3 studio=studio .
      clauses: 2=S
      also: L3 S3 V3 O3 , C S2 V2 O2
    singling-out.4:
      say: P@emphasis-first di=in Tokyolah=tokyo+FOCUS@single-out-with(-lah) | S kita=we:kita+INCLUSIVE | T pertama_kali=first-time | V bekerja_sama=collaborate | M dalam=in:dalam [ sebuah=INDEFINITE ] proyek=project besar=large .
      also:
        - P T S V M
        - P S V (T M)
        - P S V M T
      not: kita > bahwa kita @word-not-needed(bahwa) / adalah kita @word-not-needed(adalah) / kami @inclusive-we(kita,kami)
    singling-out.5:
      say: C@emphasis-first sindirannyalah=sarcasm+his+FOCUS@single-out-with(-lah) , | X@aside-after-phrase bukan=not:bukan kritiknya=criticism+his , | S2@opener-first(yang) yang=RELATIVE | V2 menyinggung=offend | O2 rekan-rekan_kerjanya=colleague+PLURAL+his .
      clauses: 2=S
      also:
        - C S2 V2 O2 , X
        - X , C S2 V2 O2
    leading-up.1:
      say: S2@opener-first(yang) yang=NOMINALIZER>what@lead-up-with(yang) | E2 saya=i | V2 butuhkan=need:membutuhkan+OBJECT_VOICE | V [ adalah=be ] | C kamar=room [ yang=RELATIVE ] luas=spacious dengan=with ventilasi=ventilation [ yang=RELATIVE ] baik=good:baik .
      clauses: 2=S
      also:
        - C V S2 E2 V2
        - saya membutuhkan kamar yang luas dengan ventilasi yang baik.
      not: saya butuhkan > saya membutuhkan / saya dibutuhkan @form-needed(OBJECT_VOICE) / butuhkan saya @doer-before-verb
    leading-up.2:
      say: S2@opener-first(yang) yang=NOMINALIZER>what@lead-up-with(yang) | M2 paling=most | E2 kami=we:kami+EXCLUSIVE | V2 kagumi=admire+OBJECT_VOICE | M2b dari=from>about Nina=nina | V [ adalah=be ] | C ketangguhannya=resilience+her pada=in:pada masa=times-period sulit=difficult .
      clauses: 2=S
      also:
        - C V S2 M2 E2 V2 M2b
        - S2 E2 M2 V2 M2b V C
        - M2b , S2 M2 E2 V2 V C
        - M2b , S2 E2 M2 V2 V C
    leading-up.3:
      say: S2@opener-first(yang) yang=NOMINALIZER>what@lead-up-with(yang) | V2 meresahkan=worry-someone | O2 [ para=PLURAL ] peneliti=researcher | V adalah=be | C hilangnya=loss keanekaragaman_hayati=biodiversity [ di=in ] sungai-sungai=river+PLURAL kita=we:kita+INCLUSIVE>our .
      clauses: 2=S
      also:
        - C V S2 V2 O2
        - apa yang meresahkan para peneliti adalah hilangnya keanekaragaman hayati di sungai-sungai kita.
      not: yang meresahkan > apa meresahkan @word-needed(yang) / bahwa meresahkan @word-for-this-sense(yang,bahwa) / yang resah @transitive-pair(resah,meresahkan)
    leading-up.4:
      say: S2@opener-first(yang) yang=NOMINALIZER>what@lead-up-with(yang) | E2 saya=i | V2 inginkan=want:menginginkan+OBJECT_VOICE | T2 setelah=after rapat=meeting [ yang=RELATIVE ] membosankan=tedious | V hanyalah=only+be | C jalan-jalan=walk-noun [ yang=RELATIVE ] menyegarkan=refreshing .
      clauses: 2=S
      also:
        - T2 , S2 E2 V2 V C
        - S2 E2 V2 V C T2
        - V C S2 E2 V2 T2
        - T2 , V C S2 E2 V2
    leading-up.5:
      say: S2@opener-first(yang) yang=NOMINALIZER>what@lead-up-with(yang) | X2 sebaiknya=should | E2 Anda=you:Anda+POLITE | V2 lakukan=do+OBJECT_VOICE | T2 terlebih_dahulu=first-adv | V [ adalah=be ] | Vb mencabut=unplug | O semua=all>every alat_listrik=appliance di=in dapur=kitchen .
      clauses: 2=S
      also:
        - T2 , S2 X2 E2 V2 V Vb O
        - S2 (X2 T2) E2 V2 V Vb O
        - X2 S2 E2 V2 T2 V Vb O
        - S2 X2 E2 V2 V (T2 Vb-O)
        - yang sebaiknya dilakukan terlebih dahulu adalah mencabut semua alat listrik di dapur.
        - sebaiknya Anda mencabut semua alat listrik di dapur terlebih dahulu.
        - sebaiknya Anda terlebih dahulu mencabut semua alat listrik di dapur.
      not: Anda lakukan > Anda melakukan / Anda dilakukan @form-needed(OBJECT_VOICE) / lakukan Anda @doer-before-verb
    story.1:
      say: T setiap=every pagi=morning , | S Pak_Silva=mr-silva | V mendapati=discover:mendapati | L2 bahwa=that-clause | S2 satu=one bibit=seedling lagi=again>other | V2 telah=PERFECT menghilang=disappear | P2 dari=from kebunnya=garden+his .
      clauses: 2=O
    story.2:
      say: S saya=i | C yakin=certain | C2@emphasis-first anjing=dog Andalah=you:Anda+FOCUS>your | S3 yang=RELATIVE | V3 merusak=destroy | O3 sayuran=vegetable:sayuran saya=i>my .
      clauses: 2=O 3=S2
    story.3:
      say: M dengan_enggan=reluctantly | S Tom=tom | V setuju=agree-consent | Vb menghabiskan=spend-time | O malam=night yang=RELATIVE dingin=chilly | L2 untuk=so-that:untuk | V2 mengawasi=watch:mengawasi | O2 kebun=garden | M2 bersamanya=with:bersama+he .
    story.4:
      say: S2@opener-first(yang) yang=NOMINALIZER>what | E2 mereka=they | V2 lihat=see+OBJECT_VOICE | T2 pada=at:pada tengah_malam=midnight | V adalah=be | C sepasukan=one+army siput=snail | S3 yang=RELATIVE | V3 berbaris=march-verb | P3 ke_arah=toward selada=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T keesokan=next:keesokan harinya=day+DEFINITE , | S anjing=dog itu=that>DEFINITE | V menerima=receive | O permintaan_maaf=apology resmi=formal dan=and sebuah=INDEFINITE tulang=bone raksasa=enormous .
  questions:
    - Apa yang merusak sayuran itu? | Siput. | Merpati. | Anjing Tom.
    - Selain permintaan maaf, apa yang diterima anjing itu? | Tulang. | Bola. | Selimut.

whatever-happens:
  title: Apa pun yang terjadi
  patterns:
    no-matter-how:
      name: Menyatakan bahwa kadarnya tidak berpengaruh
      shape:
        - se-+C apa pun S , S V
        - betapapun C S , S V
      notes: no-matter-with(apa_pun) fixed-pair(se-,apa_pun)
      forms:
        - lelah → selelah apa pun
        - sering → sesering apa pun
    covering-every-case:
      name: Mencakup semua kemungkinan
      shape:
        - apa pun yang V , S V
        - V atau tidak , S V
      notes: no-matter-with(pun) whether-or-not-with(atau_tidak)
      forms:
        - apa → apa pun
        - siapa → siapa pun
        - ke mana → ke mana pun
  sentences:
    no-matter-how.1:
      say: C2 selelah=as:se-+tired apa=what>how pun=even:pun>no-matter@no-matter-with(apa_pun) | S2 Sara=sara , | S dia=she | T selalu=always | C santun=tactful | R kepada=to:kepada pasiennya=patient+her .
      also:
        - S T C R , C2 S2
        - Sara selalu santun kepada pasiennya, selelah apa pun dia.
        - selelah apa pun dia, Sara selalu santun kepada pasiennya.
        - selelah apa pun, Sara selalu santun kepada pasiennya.
        - Sara, selelah apa pun dia, selalu santun kepada pasiennya.
        - Sara, selelah apa pun, selalu santun kepada pasiennya.
        - Sara selalu santun kepada pasiennya, selelah apa pun.
      not: apa pun > apa @word-needed(pun) / pun apa @word-before-word(apa,pun) / siapa pun @fixed-pair(se-,apa_pun)
    no-matter-how.2:
      say: M2@opener-first(sebanyak_apa_pun) sebanyak=as:se-+much apa=what>how pun=even:pun>no-matter@no-matter-with(apa_pun) | S2 kamu=you | V2 menyanjungku=flatter+i , | S aku=i:aku+FAMILIAR | V tidak=not akan=FUTURE meminjamkan=lend | O mobilku=car+my | R [ kepadamu=to:kepada+you ] .
      also:
        - S V O R , M2 S2 V2
        - S2 V2 M2 , S V O R
        - M2 S2 V2 , S V R O
    no-matter-how.3:
      say: T2@opener-first(sesering_apa_pun) sesering=as:se-+often apa=what>how pun=even:pun>no-matter@no-matter-with(apa_pun) | S2 kami=we:kami+EXCLUSIVE | V2 membersihkan=clean-verb | O2 balkon=balcony , | S merpati-merpati=pigeon+PLURAL [ itu=that>DEFINITE ] | T selalu=always | V kembali=return .
      also:
        - S T V , T2 S2 V2 O2
        - sesering apa pun kami membersihkan balkon itu, merpati-merpati selalu kembali.
        - S2 V2 O2 T2 , S T V
        - merpati-merpati selalu kembali, sesering apa pun kami membersihkan balkon itu.
      not: sesering apa pun > sering apa pun @fixed-pair(se-,apa_pun) / apa pun sesering @word-before-word(sesering,apa_pun) / sesering apa @word-needed(pun)
    no-matter-how.4:
      say: S [ seorang=INDEFINITE ] wartawan=journalist | V harus=must memeriksa=check | O setiap=every desas-desus=rumor , | C2 betapapun=no-matter:betapapun@no-matter-with(betapapun) masuk_akal=plausible | S2 [ kedengarannya=sound-verb+it ] .
      also:
        - C2 S2 , S V O
        - seorang wartawan harus memeriksa setiap desas-desus, betapapun kedengarannya masuk akal.
        - betapapun kedengarannya masuk akal, seorang wartawan harus memeriksa setiap desas-desus.
    no-matter-how.5:
      say: C2 seberat=as:se-+daunting apa=what>how pun=even:pun>no-matter@no-matter-with(apa_pun) | S2 tugas=task [ itu=that>DEFINITE ] | V2 [ tampaknya=seem ] , | S para=PLURAL wanita=woman ini=this | V akan=FUTURE menyelesaikannya=finish+it .
      also:
        - C2 V2 S2 , S V
        - S V , C2 (S2 V2)
        - S2 C2 V2 , S V
      not: seberat apa pun > berat apa pun / terberat apa pun @fixed-pair(se-,apa_pun) / seberat pun apa @word-before-word(apa,pun)
    covering-every-case.1:
      say: S2@opener-first(apa_pun) apa=what>whatever pun=even:pun@no-matter-with(pun) [ yang=RELATIVE ] | V2 terjadi=happen | P2 di=at tempat_kerja=work-noun:tempat_kerja , | S kamu=you | T selalu=always | V bisa=can | Vb mencurahkan_isi_hati=confide | R kepadaku=to:kepada+i .
      also:
        - S2 V2 P2 , S V T Vb R
        - S (T V) Vb R , S2 V2 P2
        - P2 , S2 V2 , S (T V) Vb R
      not: apa pun > apa @word-needed(pun) / pun apa @word-before-word(apa,pun) / sesuatu pun @no-matter-with(apa_pun)
    covering-every-case.2:
      say: S siapa=who>whoever pun=even:pun@no-matter-with(pun) | S2 yang=RELATIVE | V2 merancang=design-verb | O2 mekanisme=mechanism cerdik=ingenious ini=this | X [ pasti=must-deduction ] | V tahu=know | O banyak=much | M tentang=about jam=clock .
      clauses: 2=in-S
      also: S S2 V2 O2 X O V M
      not: siapa pun yang > pun siapa yang @word-before-word(siapa,pun) / siapa yang pun @word-before-word(pun,yang) / siapa pun bahwa @word-for-this-sense(yang,bahwa)
    covering-every-case.3:
      say: S kita=we:kita+INCLUSIVE | V harus=must membayar=pay | O fakturnya=invoice+DEFINITE , | L2 [ entah=either>whether ] | S2 [ kita=we:kita+INCLUSIVE ] | V2 suka=like | O2 hasilnya=result+DEFINITE | X2@whether-or-not-with(atau_tidak) atau=or tidak=not .
      also:
        - L2 S2 V2 O2 X2 , S V O
        - entah kita suka atau tidak hasilnya, kita harus membayar fakturnya.
        - kita harus membayar fakturnya, entah kita suka atau tidak hasilnya.
        - S V O , L2 O2 S2 V2 X2
        - L2 O2 S2 V2 X2 , S V O
      not: atau tidak > atau bukan @word-for-this-sense(tidak,bukan) / tidak atau @word-before-word(atau,tidak) / atau jangan @whether-or-not-with(atau_tidak)
    covering-every-case.4:
      say: P2@opener-first(ke_mana_pun) ke=to mana=which>wherever pun=even:pun@no-matter-with(pun) | S2 Mia=mia | V2 pergi=go , | S dia=she | V membawa=bring>take | O buku_sketsa=sketchbook dan=and beberapa=a-few pensil=pencil .
      also:
        - Mia membawa buku sketsa dan beberapa pensil ke mana pun dia pergi.
        - ke mana pun dia pergi, Mia membawa buku sketsa dan beberapa pensil.
        - ke mana pun pergi, Mia membawa buku sketsa dan beberapa pensil.
        - ke mana pun Mia pergi, dia membawa beberapa pensil dan buku sketsa.
        - Mia, ke mana pun dia pergi, membawa buku sketsa dan beberapa pensil.
        - Mia membawa buku sketsa dan beberapa pensil ke mana pun pergi.
        - Mia membawa beberapa pensil dan buku sketsa ke mana pun dia pergi.
    covering-every-case.5:
      say: S2@opener-first(mana_pun) rute_perjalanan=itinerary mana=which>whichever pun=even:pun@no-matter-with(pun) [ yang=RELATIVE ] | E2 Bapak=father:bapak>you | V2 pilih=choose+OBJECT_VOICE , | S Bapak=father:bapak>you | V [ akan=FUTURE ] menghabiskan=spend-time | O dua=two malam=night | P di=on:di semenanjung=peninsula [ itu=that>DEFINITE ] .
      also:
        - S V O P , S2 E2 V2
        - rute perjalanan yang mana pun Bapak pilih, Bapak akan menghabiskan dua malam di semenanjung itu.
    story.1:
      say: S Omar=omar | V berjanji=promise | R kepada=to:kepada putrinya=daughter+his | L2 bahwa=that-clause | S2 dia=he | V2 akan=FUTURE bermain=play-music | O2 gitar=guitar | P2 di=at pestanya=party+her , | S3 apa_pun=whatever yang=RELATIVE | V3 terjadi=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T hari=day itu=that , | S dia=he | V tidak=not bisa=can menemukan=find | O gitarnya=guitar+his , | M2 sekeras=as:se-+hard-adv:keras apa_pun=whatever>no-matter | S2 dia=he | V2 mencari=search .
    story.3:
      say: L2 entah=either>whether | S2 kamu=you | V2 punya=have | O2 alat_musik=instrument | X2@whether-or-not-with(atau_tidak) atau=or tidak=not , | S sepuluh=ten anak=child | V sedang=PROGRESSIVE menantikan=expect:menantikan | O konser=concert .
    story.4:
      say: S Omar=omar>he | V membagikan=hand-out | O panci=pot dan=and sendok=spoon kayu=wooden , | L2 dan=and | S2 konser=concert dadakan=spontaneous itu=that>DEFINITE | C2 sukses=success:sukses luar_biasa=phenomenal .
      clauses: 2=main
    story.5:
      say: S itulah=that+EMPHASIS | C hal=thing terbaik=good:baik+SUPERLATIVE | S2 yang=RELATIVE | T2 pernah=ever | V2 keluar=exit>come | P2 dari=from>out pancimu=pot+your .
      clauses: 2=in-C
  questions:
    - Apa masalah Omar? | Gitarnya hilang. | Tangannya cedera. | Dia lupa lagu-lagunya.
    - Apa yang dilakukan anak-anak dengan panci itu? | Bermain musik. | Memasak sup. | Membangun menara.

hindsight:
  title: Menengok ke belakang
  patterns:
    another-present:
      name: Membayangkan hari ini seandainya masa lalu berbeda
      shape: seandainya dulu S V , sekarang S pasti V
      notes: mixed-condition unreal-past-with(seandainya) time-from-context
    deducing-the-past:
      name: Menyimpulkan apa yang telah terjadi
      shape:
        - S pasti sudah V
        - S tidak mungkin sudah V
        - mungkin S V
      notes: past-deduction-with(pasti) past-deduction-with(tidak_mungkin) possibility-with(mungkin)
  sentences:
    another-present.1:
      say: L2 seandainya=if:seandainya@mixed-condition | T2 tadi_malam=last-night | S2 aku=i:aku+FAMILIAR | V2 mengecas=charge-battery | O2 ponselku=phone:ponsel+my , | T sekarang=now | S kita=we:kita+INCLUSIVE | V tidak=not [ akan=FUTURE>CONDITIONAL ] tersesat=lost .
      also:
        - L2 ((T2 S2) V2 O2 / S2 V2 O2 T2) , ((T S) V / S V T)
        - ((T S) V / S V T) L2 ((T2 S2) V2 O2 / S2 V2 O2 T2)
      not: tidak akan tersesat > tidak tersesat akan @marker-before-verb(akan) / tidak akan adalah tersesat @no-verb-be / jangan akan tersesat @word-for-this-sense(tidak,jangan)
    another-present.2:
      say: L2 seandainya=if:seandainya@mixed-condition | T2 [ tadi=earlier:tadi ] | S2 kamu=you | V2 memakai=wear | O2 sepatu=shoe [ yang=RELATIVE ] lebih=more bagus=good , | T sekarang=now | S kakimu=foot+your>you | C tidak=not [ akan=FUTURE>CONDITIONAL ] lecet=blister .
      also:
        - L2 ((T2 S2) V2 O2 / S2 V2 O2 T2) , ((T S) C / S C T)
        - ((T S) C / S C T) L2 ((T2 S2) V2 O2 / S2 V2 O2 T2)
      not: seandainya > seolah-olah @word-for-this-sense(seandainya,seolah-olah) / berandai @unreal-past-with(seandainya) / seandainya bahwa @word-not-needed(bahwa)
    another-present.3:
      say: T sekarang=now>today | S dia=he | X [ pasti=must-deduction>CONDITIONAL ] | V [ sudah=already ] menjadi=become>be | C tukang_kayu=carpenter | L2 seandainya=if:seandainya@mixed-condition | T2 [ dulu=formerly ] | S2 [ dia=he ] | V2 menyelesaikan=finish | O2 masa_magangnya=apprenticeship+his .
      also:
        - ((T S X) V C / (S X) V C T) L2 (T2 S2) V2 O2
        - L2 (T2 S2) V2 O2 , ((T S X) V C / (S X) V C T)
        - sekarang dia sudah pasti menjadi tukang kayu seandainya dulu dia menyelesaikan masa magangnya.
    another-present.4:
      say: L2 seandainya=if:seandainya@mixed-condition | T2 [ dulu=formerly ] | S2 [ mereka=they ] | V2 tidak=not menghamburkan=squander | O2 warisan=inheritance , | S mereka=they | X [ pasti=must-deduction>CONDITIONAL ] | T masih=still | V memiliki=own-verb | O kebun_buah=orchard [ itu=that>DEFINITE ] .
      also:
        - L2 (T2 S2) V2 O2 , (S X) T V O
        - (S X) T V O L2 (T2 S2) V2 O2
        - seandainya dulu mereka tidak menghamburkan warisan itu, mereka pasti masih memiliki kebun buah.
        - seandainya dulu tidak menghamburkan warisan mereka, mereka pasti masih memiliki kebun buah itu.
        - mereka pasti masih memiliki kebun buah itu seandainya dulu tidak menghamburkan warisan mereka.
        - mereka pasti masih memiliki kebun buah seandainya dulu mereka tidak menghamburkan warisan itu.
      not: masih memiliki > memiliki masih @frequency-before-verb / masih dimiliki @form-needed(ACTOR_VOICE) / masih untuk memiliki @word-not-needed(untuk)
    another-present.5:
      say: X [ apakah=QUESTION ] | T sekarang=now>today | S Sara=sara | V [ akan=FUTURE>CONDITIONAL ] menjadi=become>be | C dokter=doctor | L2 seandainya=if:seandainya@mixed-condition | T2 [ dulu=formerly ] | S2 orang_tuanya=parent+her | V2 tidak=not berkorban=sacrifice-verb | M2 sebanyak=as:se-+much itu=that>so-degree ?
      also:
        - X ((T S) V C / S V C T) L2 (T2 S2) V2 M2
        - L2 (T2 S2) V2 M2 , X ((T S) V C / S V C T)
    deducing-the-past.1:
      say: X pasti=must-deduction@past-deduction-with(pasti) | V ada=exist | S2 yang=NOMINALIZER>someone | V2 [ sudah=already ] memakan=eat | O2 kuenya=cake+DEFINITE | L3 karena=because | V3 [ ada=exist ] | S3 remah=crumb | P3 di_mana-mana=everywhere .
      clauses: 2=S
      also:
        - X V S2 V2 O2 L3 S3 V3 P3
        - X V S2 V2 O2 L3 P3 V3 S3
        - L3 ((V3 S3) P3 / P3 V3 S3) , X V S2 V2 O2
        - pasti sudah ada yang memakan kuenya karena ada remah di mana-mana.
        - karena ada remah di mana-mana, pasti sudah ada yang memakan kuenya.
        - kuenya pasti sudah ada yang memakan karena ada remah di mana-mana.
      not: pasti ada > kepastian ada @past-deduction-with(pasti) / pasti adalah @word-for-this-sense(ada,adalah) / pasti untuk ada @word-not-needed(untuk)
    deducing-the-past.2:
      say: S paspormu=passport+your | X@adverb-before-verb tidak=not mungkin=possible>can@past-deduction-with(tidak_mungkin) | V [ sudah=already ] kedaluwarsa=expire | L2 karena=because | S2 kamu=you | X2 baru=only:baru | V2 memperpanjangnya=renew+it | T2 tahun=year lalu=last-previous .
      also:
        - (S X) V L2 (S2 X2 (V2 T2) / X2 T2 S2 V2 / T2 S2 X2 V2 / S2 V2 X2 T2)
        - L2 (S2 X2 (V2 T2) / X2 T2 S2 V2 / T2 S2 X2 V2) , (S X) V
      not: tidak mungkin > tidak mampu @word-for-this-sense(mungkin,mampu) / jangan mungkin / tanpa mungkin @past-deduction-with(tidak_mungkin)
    deducing-the-past.3:
      say: X mungkin=may@past-deduction-with(mungkin) | S saya=i | V salah_menaruh=misplace | O kuitansinya=receipt+DEFINITE | L2 saat=while | V2 [ sedang=PROGRESSIVE ] merapikan=tidy-verb | O2 kantor=office .
      also:
        - S X V O L2 V2 O2
        - L2 V2 O2 , (S X) V O
        - saat saya sedang merapikan kantor, mungkin salah menaruh kuitansinya.
        - X L2 V2 O2 S V O
    deducing-the-past.4:
      say: S radiatornya=radiator+DEFINITE | C dingin=cold , | L2 [ jadi=so ] | S2 pemanasnya=heating+DEFINITE | X2 pasti=must-deduction@past-deduction-with(pasti) | V2 mati=die:mati>stop | T2 tadi_malam=last-night>during+night .
      clauses: 2=main
      also: S C , L2 ((S2 X2 T2) V2 / X2 S2 V2 T2)
      not: pasti mati > pasti mematikan @transitive-pair(mati,mematikan) / pasti punya mati @word-not-needed(punya) / kepastian mati @past-deduction-with(pasti)
    deducing-the-past.5:
      say: S [ para=PLURAL ] pendaki=mountaineer | X mungkin=may@past-deduction-with(mungkin) | V [ sudah=already ] berbalik_arah=turn-back | M karena=because-of medan=terrain [ yang=RELATIVE ] sulit=difficult .
      also:
        - X S V M
        - M , (S X) V
        - X M , S V
        - S V , X M
        - S X M V
    story.1:
      say: S Mia=mia | V menemukan=find | O sebuket=one+bouquet bunga_violet=violet | P di_depan=in-front pintu=door studionya=studio+her , | L2 tetapi=but | V2 tidak=not ada=exist | S2 catatan=note apa_pun=anything .
      clauses: 2=main
    story.2:
      say: X pasti=must-deduction | S seorang=INDEFINITE pengagum=admirer pemalu=timid | V meninggalkannya=leave-behind+it | R untukmu=for+you , | L2 lalu=then>and | V2 kabur=run-away .
      clauses: 2=main
    story.3:
      say: L2 seandainya=if:seandainya | T2 tadi=earlier:tadi | S2 aku=i:aku+FAMILIAR | V2 masuk=enter>come kerja=work-noun:kerja | T2b tepat_waktu=on-time , | S aku=i:aku+FAMILIAR | X pasti=must-deduction>CONDITIONAL | V tahu=know | C3 siapa=who | S3 orangnya=person+DEFINITE>it .
      clauses: 3=O
    story.4:
      say: S mereka=they | V menerka-nerka=speculate | T seharian=all+day , | L2 sampai=until | S2 Omar=omar | V2 bergegas_masuk=rush-in | V2b mencari=look-for | O2 hadiahnya=gift+his untuk=for Sara=sara .
    story.5:
      say: X pasti=must-deduction | S bunganya=flower+DEFINITE | V tertinggal=leave-behind:tertinggal | P di_sini=here | L2 waktu=while:waktu | S2 aku=i:aku+FAMILIAR | V2 mengikat=tie | O2 tali_sepatu=shoelace !
  questions:
    - Sebenarnya bunga itu untuk siapa? | Sara. | Mia. | Nina.
    - Kira-kira untuk apa Omar meletakkan bunga itu? | Untuk mengikat tali sepatu. | Untuk menjawab telepon. | Untuk mencari kunci.

saying-it-briefly:
  title: Bertutur ringkas
  patterns:
    act-after-act:
      name: Merangkai tindakan secara ringkas
      shape:
        - seusai V O , S V
        - karena pernah V , S V
      notes: shared-subject after-with(seusai) reason-with(karena)
    accompanying-circumstance:
      name: Menambahkan apa yang terjadi bersamaan
      shape:
        - S V sambil V O
        - S V dengan M
      notes: accompanying-with(sambil) shared-subject accompanying-with(dengan)
  sentences:
    act-after-act.1:
      say: L2 seusai=after:seusai@after-with(seusai) | V2 mencermati=scrutinize@shared-subject | O2 setiap=every halaman=page kontrak=contract , | S Bu_Novak=ms-novak | T akhirnya=finally | V menandatanganinya=sign+it .
      also:
        - L2 V2 O2 , T S V
        - (S T) V L2 V2 O2
        - S , L2 V2 O2 , T V
        - T , L2 V2 O2 , S V
      not: seusai mencermati > punya mencermati @after-with(seusai) / mencermati seusai @linker-first / seusai untuk mencermati @word-not-needed(untuk)
    act-after-act.2:
      say: L2 karena=because | V2 tumbuh_besar=grow-up@shared-subject | P2 di=in Kanada=canada , | S saya=i | C terbiasa=accustomed | M dengan=with musim_dingin=winter yang=RELATIVE panjang=long dan=and membekukan=icy:membekukan>cold .
      also:
        - S C M L2 V2 P2
        - karena tumbuh besar di Kanada, saya terbiasa dengan musim dingin yang membekukan dan panjang.
        - V2 P2 , S C M ~L2
        - S , L2 V2 P2 , C M
        - saya yang tumbuh besar di Kanada terbiasa dengan musim dingin panjang dan membekukan.
        - saya terbiasa dengan musim dingin yang membekukan dan panjang karena tumbuh besar di Kanada.
        - saya tumbuh besar di Kanada dan terbiasa dengan musim dingin panjang yang membekukan.
        - karena tumbuh besar di Kanada, saya terbiasa dengan musim dingin panjang yang membekukan.
    act-after-act.3:
      say: L2 sehabis=after:sehabis@after-with(sehabis) | V2 merenovasi=renovate@shared-subject | O2 dapur=kitchen , | S kami=we:kami+EXCLUSIVE | V tidak=not punya=have | O uang=money | T [ lagi=again>remain ] | M untuk=for perabot=furniture baru=new .
      also:
        - L2 V2 O2 , S V T O M
        - S V (O T) M L2 V2 O2
        - sehabis merenovasi dapur, kami tidak lagi punya uang untuk perabot baru.
        - kami tidak lagi punya uang untuk perabot baru sehabis merenovasi dapur.
        - S , L2 V2 O2 , V (O T) M
      not: sehabis > kehabisan @word-for-this-sense(sehabis,kehabisan) / belakang @after-with(sehabis) / sehabis bahwa @word-not-needed(bahwa)
    act-after-act.4:
      say: L2 setelah=after | V2 mengumpulkan=collect:mengumpulkan@shared-subject | O2 cukup=enough [ banyak=many ] spesimen=specimen , | S [ para=PLURAL ] peneliti=researcher | V kembali=return | P ke=to laboratorium=laboratory .
      also:
        - S V P L2 V2 O2
        - S , L2 V2 O2 , V P
        - setelah mengumpulkan spesimen cukup banyak, para peneliti kembali ke laboratorium.
        - setelah cukup banyak mengumpulkan spesimen, para peneliti kembali ke laboratorium.
      not: setelah mengumpulkan > setelah berkumpul @transitive-pair(berkumpul,mengumpulkan) / belakang mengumpulkan @after-with(setelah) / mengumpulkan setelah @linker-first
    act-after-act.5:
      say: L2 karena=because | T2 pernah=ever>once | V2 ditipu=cheat-swindle+PASSIVE@shared-subject , | S Tom=tom | T kini=now:kini | C waspada=wary | M terhadap=to:terhadap tawaran=offer-noun [ yang=RELATIVE ] kelewat=unusually murah=cheap .
      also:
        - L2 T2 V2 , T S C M
        - (S T) C M , L2 T2 V2
        - T2 V2 , (S T) C M ~L2
        - S , L2 T2 V2 , T C M
        - S T2 V2 , T C M ~L2
        - Tom, yang pernah ditipu, kini waspada terhadap tawaran kelewat murah.
    accompanying-circumstance.1:
      say: S Leo=leo | V berlari=run | P [ di=at ] sepanjang=along peron=platform | L2 sambil=while:sambil@accompanying-with(sambil) | V2 menggenggam=clutch | O2 tiketnya=ticket+his | M2 dengan=with satu=one tangan=hand .
      also:
        - L2 V2 O2 M2 , S V P
        - S , L2 V2 O2 M2 , V P
        - S V L2 V2 O2 M2 P
        - S V P L2 M2 V2 O2
        - S V P , V2 O2 M2 ~L2
        - Leo berlari di sepanjang peron dengan satu tangan menggenggam tiketnya.
        - Leo berlari di sepanjang peron sambil satu tangan menggenggam tiketnya.
      not: sambil > sambil untuk @word-not-needed(untuk) / sedangkan @word-for-this-sense(sambil,sedangkan) / sambil adalah @word-not-needed(adalah)
    accompanying-circumstance.2:
      say: S kami=we:kami+EXCLUSIVE | V menunggu=wait | O bus=bus terakhir=last | M dengan=with@accompanying-with(dengan) jari=finger [ yang=RELATIVE ] mati_rasa=numb [ karena=because-of ] kedinginan=cold-noun:kedinginan .
      also:
        - M , S V O
        - kami menunggu bus yang terakhir dengan jari mati rasa karena kedinginan.
        - S , M , V O
    accompanying-circumstance.3:
      say: S kedua=both:kedua>two sahabat=friend:sahabat lanjut_usia=elderly [ itu=that>DEFINITE ] | V duduk=sit | P di=in kebun=garden | L2 [ sambil=while:sambil@accompanying-with(sambil) ] | V2 mengenang=reminisce | O2 masa_muda=youth [ mereka=they>their ] .
      also:
        - L2 V2 O2 , S V P
        - sambil duduk di kebun, kedua sahabat lanjut usia itu mengenang masa muda mereka.
        - S V L2 V2 O2 P
        - P S V L2 V2 O2
        - S V2 O2 L2 V P
      not: sambil mengenang > mengenang sambil @linker-first / sedangkan mengenang @word-for-this-sense(sambil,sedangkan) / sambil kenangan @form-needed(ACTOR_VOICE)
    accompanying-circumstance.4:
      say: S saya=i | V tidak=not bisa=can berkonsentrasi=concentrate | M pada=on:pada pekerjaan=work-noun | L2 sementara=while:sementara>with@accompanying-with(sementara) | S2 mobil-mobil=car+PLURAL | V2 membunyikan_klakson=honk | P2 di_luar=outside-of jendela=window .
      also:
        - S V M L2 (S2 P2) V2
        - L2 (S2 V2 P2 / (S2 P2) V2) , S V M
      not: sementara > sambil @word-for-this-sense(sementara,sambil) / sementara bahwa @word-not-needed(bahwa) / antara @accompanying-with(sementara)
    accompanying-circumstance.5:
      say: S [ para=PLURAL ] penumpang=passenger | V meninggalkan=leave:meninggalkan | O kereta=train [ yang=RELATIVE ] pengap=stuffy | L2 sambil=while:sambil@accompanying-with(sambil) | V2 menggerutu=grumble | M2 tentang=about keterlambatan=delay yang=RELATIVE lama=long:lama .
      also:
        - L2 V2 M2 , S V O
        - S , L2 V2 M2 , V O
        - S V2 M2 L2 V O
        - L2 V O , S V2 M2
        - S V O , V2 M2 ~L2
        - para penumpang meninggalkan kereta yang pengap sambil menggerutu tentang keterlambatan lama.
    story.1:
      say: L2 seusai=after:seusai | V2 menutup=close | O2 restoran=restaurant | T2 malam=night itu=that , | S Tom=tom | V mendengar=hear | S3 sesuatu=something | V3 bergemeresik=rustle | P3 di_antara=among kotak-kotak=box+PLURAL .
      clauses: 3=O
    story.2:
      say: S dia=he | V mengendap-endap=creep | P ke_arah=toward bunyi=noise itu=that>DEFINITE | M dengan=with jantung=heart berdebar=pound-beat | Mb dan=and wajan=frying-pan di=in tangan=hand .
    story.3:
      say: X@emphasis-first bukannya=instead-of:bukannya pencuri=thief , | S dia=he | Xb malah=but-rather:malah | V menemukan=find | O anak_kucing=kitten liar=stray | S2 yang=RELATIVE | V2 sedang=PROGRESSIVE menggerogoti=gnaw | O2 sepotong=one+piece roti=bread .
      clauses: 2=in-O
    story.4:
      say: L2 sehabis=after:sehabis | V2 melahap=eat:melahap | O2 ikan=fish terbaik=good:baik+SUPERLATIVE Tom=tom , | S tamu=guest kecil=small itu=that>DEFINITE | V tertidur=fall-asleep | P di=at dalam=inside>in topinya=hat+his .
    story.5:
      say: T kini=now:kini | S si=DEFINITE penikmat_kuliner=gourmet mungil=tiny | V bersantap=dine | P di_sana=there | Tb setiap=every malam=evening | L2 dan=and | T2 belum=not:belum+yet:belum pernah=ever>never | V2 membayar=pay | O2 tagihan=bill .
      clauses: 2=main
  questions:
    - Apa yang menimbulkan bunyi itu? | Anak kucing. | Pencuri. | Landak.
    - Di mana tamu itu tertidur? | Di dalam topi Tom. | Di dalam kotak. | Di dalam wajan.

reports:
  title: Laporan
  patterns:
    naming-an-action:
      name: Membendakan suatu tindakan
      shape: pe-+V+an … V O
      notes: action-as-noun-with(pe-…-an)
      forms:
        - memugar → pemugaran
        - membongkar → pembongkaran
        - menemukan → penemuan
    formal-links:
      name: Menghubungkan gagasan secara resmi
      shape:
        - mengingat M , S V
        - sesuai dengan M , S V
        - S V sehubungan dengan M
      notes: formal-link-with(mengingat) formal-link-with(sesuai_dengan) formal-link-with(sehubungan_dengan)
  sentences:
    naming-an-action.1:
      say: S pemugaran=restoration@action-as-noun-with(pe-…-an) jembatan=bridge tua=old [ itu=that>DEFINITE ] | V [ akan=FUTURE ] memakan_waktu=take-time | M setidaknya=at-least | T@duration-after-verb dua=two tahun=year .
      also:
        - (S M) V T
        - S V T , M
      not: pemugaran jembatan > dipugar jembatan @form-needed(VERBAL_NOUN) / jembatan pemugaran @word-before-word(pemugaran,jembatan) / pemugaran ke jembatan @word-not-needed(ke)
    naming-an-action.2:
      say: S pembongkaran=demolition@action-as-noun-with(pe-…-an) teater=theater [ itu=that>DEFINITE ] | V memicu=provoke | O gelombang=wave keluhan=complaint [ dari=from ] warga=resident setempat=local .
    naming-an-action.3:
      say: S pemeriksaan=inspection@action-as-noun-with(pe-…-an) rutin=regular peralatan=equipment | V mengurangi=reduce | O kemungkinan=likelihood kecelakaan=accident | M secara_signifikan=substantially .
      also:
        - S (M V) O
        - pemeriksaan peralatan rutin mengurangi kemungkinan kecelakaan secara signifikan.
        - pemeriksaan peralatan rutin secara signifikan mengurangi kemungkinan kecelakaan.
        - M , S V O
        - pemeriksaan peralatan rutin mengurangi secara signifikan kemungkinan kecelakaan.
      not: pemeriksaan rutin > diperiksa rutin / terperiksa rutin @form-needed(VERBAL_NOUN) / rutin pemeriksaan @adjective-after-noun
    naming-an-action.4:
      say: S kerja_sama=collaboration kami=we:kami+EXCLUSIVE>our dengan=with universitas=university | V menghasilkan=lead-to | O penemuan=discovery@action-as-noun-with(pe-…-an) spesies=species baru=new .
      not: penemuan > ditemui / bertemu @form-needed(VERBAL_NOUN) / pertemuan @word-for-this-sense(penemuan,pertemuan)
    naming-an-action.5:
      say: S penghentian_sementara=suspension@action-as-noun-with(pe-…-an) layanan=service-transport feri=ferry | V [ telah=PERFECT ] membuat=leave-in-state | O beberapa=a-few desa=village | C terisolasi=isolated | M sepenuhnya=completely .
      also: S V O M C
    formal-links.1:
      say: M mengingat=in-view-of@formal-link-with(mengingat) [ adanya=exist+NOMINALIZER ] kerusakan=damage struktural=structural , | S perpustakaan=library | V [ akan=FUTURE ] tetap=remain | C tutup=closed | T tanpa_batas_waktu=indefinitely .
      also:
        - S V C T M
        - mengingat adanya kerusakan struktural, perpustakaan tetap akan tutup tanpa batas waktu.
        - S , M , V C T
      not: mengingat > mengingatkan @word-for-this-sense(mengingat,mengingatkan) / ingatan @formal-link-with(mengingat) / mengingat ke @word-not-needed(ke)
    formal-links.2:
      say: S saya=i | V menulis=write | O [ surat=letter ini=this ] | M sehubungan=with-regard-to@formal-link-with(sehubungan_dengan) dengan=with faktur=invoice | S2 yang=RELATIVE | E2 Bapak=father:bapak>you | V2 kirim=send+OBJECT_VOICE | T2 minggu=week lalu=last-previous .
      clauses: 2=in-M
      also:
        - M S2 (E2-V2 T2) , S V O
        - S V O M S2 T2 E2 V2
      not: sehubungan dengan > sehubungan dari / dengan sehubungan / penghubung dengan @fixed-expression(sehubungan_dengan)
    formal-links.3:
      say: M akibat=owing-to@formal-link-with(akibat) gangguan=malfunction teknis=technical , | S kami=we:kami+EXCLUSIVE | V terpaksa=must:terpaksa menunda=postpone | O janji_temu=appointment Bapak=father:bapak>your .
      also:
        - S V O M
        - S , M , V O
    formal-links.4:
      say: M sesuai=in-accordance-with@formal-link-with(sesuai_dengan) [ dengan=with ] peraturan=rule baru=new , | S semua=all pelamar=applicant | V harus=must memenuhi=meet-satisfy | O kriteria=criterion yang=RELATIVE sama=same .
      also:
        - S V O M
        - S , M , V O
    formal-links.5:
      say: M dari=from segi=side:segi>in-terms-of@formal-link-with(dari_segi) biaya=cost-noun , | S perbedaan=difference [ antara=between ] kedua=both:kedua>two pilihan=option [ itu=that>DEFINITE ] | C tidak_berarti=negligible .
      also: S (C M)
      not: dari segi biaya > segi dari biaya / ke segi biaya / dari biaya segi @fixed-expression(dari_segi)
    story.1:
      say: S laporan=report Nina=nina | V menunjukkan=show | L2 bahwa=that-clause | S2 pembersihan=removal tumbuhan=vegetation liar=wild | V2 merugikan=detrimental | O2 lebah=bee di=in kota=town itu=that>DEFINITE .
      clauses: 2=O
    story.2:
      say: M mengingat=in-view-of hasil=result ini=this , | S saya=i | V menyarankan=recommend | O pembuatan=create+VERBAL_NOUN padang_rumput=meadow | P2 tempat=where-link | S2 bunga_liar=wildflower | V2 dapat=can:dapat tumbuh_subur=flourish .
      clauses: 2=in-O
    story.3:
      say: M akibat=owing-to keterbatasan=constraint dana=money:dana>financial , | S pemerintah_kota=town:pemerintah_kota | X hanya=only | V dapat=can:dapat menawarkan=offer | O hadiah=prize | R bagi=for:bagi kebun=garden dengan=with lebah=bee terbanyak=many+most .
    story.4:
      say: T setelah=after pemeriksaan=inspection sistematis=methodical terhadap=to:terhadap empat_puluh=forty kebun=garden , | S para=PLURAL juri=judge-contest | V mengumumkan=announce | O keputusan=decision mereka=they>their .
    story.5:
      say: S pemenangnya=winner+DEFINITE | V adalah=be | C Omar=omar , | S2 yang=RELATIVE | X2 sebenarnya=really:sebenarnya hanya=simply | V2 lupa=forget | V2b memotong=cut | O2 rumputnya=grass+his | T2 sejak=since April=april .
      clauses: 2=in-C
  questions:
    - Mengapa pemerintah kota tidak membuat padang rumput? | Kekurangan dana. | Kekurangan lahan. | Meragukan laporan itu.
    - Mengapa Omar menang? | Dia tidak memotong rumputnya. | Dia menanam mawar. | Dia membeli lebah.

careful-claims:
  title: Pernyataan yang hati-hati
  patterns:
    tendencies-and-appearances:
      name: Menggambarkan kecenderungan dan kesan
      shape:
        - S cenderung V O
        - S tampaknya V O
      notes: tendency-with(cenderung) seeming-with(tampaknya)
    partial-denial:
      name: Menyangkal sebagian gagasan saja
      shape:
        - S belum tentu C
        - tidak semua S C
        - bukannya S C , S hanya V
      notes: partial-denial-with(belum_tentu) partial-denial-with(tidak_semua) partial-denial-with(bukannya)
  sentences:
    tendencies-and-appearances.1:
      say: S orang=people | S2 yang=RELATIVE | V2 bekerja=work>job | M2 sambil=while:sambil duduk=sit>sedentary | V cenderung=tend@tendency-with(cenderung) | Vb menderita=suffer | O nyeri=pain punggung=back-body dan=and kelelahan=fatigue .
      clauses: 2=in-S
      also: orang yang bekerja sambil duduk cenderung menderita kelelahan dan nyeri punggung.
      not: cenderung menderita > menderita cenderung @second-verb-follows / kecenderungan menderita @tendency-with(cenderung) / cenderung bahwa menderita @word-not-needed(bahwa)
    tendencies-and-appearances.2:
      say: S obat=medicine baru=new [ itu=that>DEFINITE ] | X tampaknya=seem@seeming-with(tampaknya) | V meredakan=alleviate | O nyeri=pain | L2 tanpa=without | V2 [ menyebabkan=cause ] | O2 efek_samping=side-effect [ yang=RELATIVE ] serius=serious .
      also:
        - X S V O L2 V2 O2
        - L2 V2 O2 , (S X) V O
        - obat yang baru itu tampaknya meredakan nyeri tanpa menyebabkan efek samping serius.
        - tampaknya obat yang baru itu meredakan nyeri tanpa menyebabkan efek samping serius.
    tendencies-and-appearances.3:
      say: S saya=i | V cenderung=tend@tendency-with(cenderung) | Vb memercayai=trust | O intuisi=intuition | L2 ketika=when-link | V2 harus=must memutuskan=decide | M2 dengan_cepat=quickly .
      also:
        - L2 V2 M2 , S V Vb O
        - saya cenderung memercayai intuisi ketika harus dengan cepat memutuskan.
        - S , L2 V2 M2 , V Vb O
        - ketika harus dengan cepat memutuskan, saya cenderung memercayai intuisi.
      not: cenderung memercayai > memercayai cenderung @second-verb-follows / cenderung ke memercayai @word-not-needed(ke) / adalah cenderung memercayai @word-not-needed(adalah)
    tendencies-and-appearances.4:
      say: S lukisan=painting ini=this | X tampaknya=seem@seeming-with(tampaknya) | V menggambarkan=portray | O [ sebuah=INDEFINITE ] keluarga=family petani=peasant | S2 [ yang=RELATIVE ] | V2 pulang=return:pulang | P2 dari=from ladang=field .
      clauses: 2=in-O
      also: X S V O S2 V2 P2
      not: tampaknya > tampaknya untuk @word-not-needed(untuk) / penampakan @word-for-this-sense(tampaknya,penampakan) / tampaknya ke @word-not-needed(ke)
    tendencies-and-appearances.5:
      say: S mahasiswa=student | V [ lebih=more ] cenderung=tend>likely@tendency-with(cenderung) | Vb melamun=daydream | L2 ketika=when-link | S2 pelajarannya=lesson+DEFINITE | C2 panjang=long dan=and monoton=monotonous .
      also:
        - L2 S2 C2 , S V Vb
        - mahasiswa lebih cenderung melamun ketika pelajarannya monoton dan panjang.
        - ketika pelajarannya monoton dan panjang, mahasiswa lebih cenderung melamun.
    partial-denial.1:
      say: S bahan=material [ yang=RELATIVE ] mahal=expensive | X belum=not:belum+yet:belum tentu=necessarily@partial-denial-with(belum_tentu) | C lebih=more awet=durable | M daripada=than yang=NOMINALIZER murah=cheap .
      also:
        - X S C M
        - M , S X C
      not: belum tentu > sebelum tentu / bukan tentu / belum tertentu @fixed-expression(belum_tentu)
    partial-denial.2:
      say: X@negation-first bukannya=not:bukannya@partial-denial-with(bukannya) | S saya=i | C sinis=cynical , | S2 [ saya=i ] | X2 hanya=simply | V2 perlu=need | O2 bukti=evidence [ yang=RELATIVE ] tepercaya=credible .
      clauses: 2=main
      also:
        - (X S) C , (S2 X2) V2 O2
        - S2 X2 V2 O2 , (X S) C
    partial-denial.3:
      say: S tidak=not semua=all>everything@partial-denial-with(tidak_semua) [ hal=thing ] | S2 yang=RELATIVE | M2 secara_sah=legally | V2 dapat=can:dapat dilakukan=do+PASSIVE | E2@doer-after-verb perusahaan=company | V bersifat=be:bersifat | C etis=ethical .
      clauses: 2=in-S
      also:
        - S S2 V2 E2 M2 V C
        - tidak semua hal yang dapat secara sah dilakukan perusahaan bersifat etis.
        - S S2 M2 V2 E2 C ~V
        - S S2 V2 E2 M2 C ~V
      not: tidak semua > semua tidak @word-before-word(tidak,semua) / tanpa semua / tiada semua @partial-denial-with(tidak_semua)
    partial-denial.4:
      say: S kami=we:kami+EXCLUSIVE | X tidak=not sepenuhnya=entirely@partial-denial-with(tidak_sepenuhnya) | C yakin=convinced | L2 [ bahwa=that-clause ] | S2 keuntungannya=advantage+DEFINITE | V2 melebihi=outweigh | O2 kerugiannya=drawback+DEFINITE .
      clauses: 2=O
      also:
        - kami tidak yakin sepenuhnya bahwa keuntungannya melebihi kerugiannya.
        - X S C L2 S2 V2 O2
      not: tidak sepenuhnya > tidak memenuhi / tanpa sepenuhnya / tidak kepenuhan @partial-denial-with(tidak_sepenuhnya)
    partial-denial.5:
      say: S pakar=expert [ yang=RELATIVE ] paling=most berpengetahuan=knowledgeable | X tidak=not selalu=always@partial-denial-with(tidak_selalu) | V [ menjadi=become>be ] | C guru=teacher terbaik=good:baik+SUPERLATIVE .
      also:
        - X S V C
        - pakar paling berpengetahuan tidak selalu menjadi guru yang terbaik.
    story.1:
      say: M dengan=with perasaan=feel+VERBAL_NOUN waswas=apprehensive , | S Leo=leo | V meminta=ask-request | O pendapat=opinion jujur=candid Sara=sara | Mb tentang=about bab=chapter pertama=first novelnya=novel+his .
    story.2:
      say: X@negation-first bukannya=not:bukannya | S bab=chapter ini=this | C buruk=bad , | L2 tapi=but:tapi | S2 tokoh_utama_wanitamu=heroine+your | V2 cenderung=tend | C2 amat=terribly sarkastis=sarcastic .
      clauses: 2=main
    story.3:
      say: S itu=that | X belum=not:belum+yet:belum tentu=necessarily | C kekurangan=flaw | L2 karena=because | S2 dia=she | X2 juga=also | V2 menyelamatkan=save | O2 nyawa=life:nyawa | T2 setiap=every hari=day .
    story.4:
      say: S Sara=sara | V terus=continue | Vb membaca=read | L2 dan=and | V2 mendapati=discover:mendapati | L3 bahwa=that-clause | S3 tokoh=character-story>heroine itu=that>DEFINITE | V3 punya=have | O3 suami=husband pelupa=forgetful yang=RELATIVE bermain=play-music gitar=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X setelah_dipikir-pikir=on-reflection , | Xb tampaknya=seem | S dia=she | C wanita=woman yang=RELATIVE sangat=very jeli=perceptive dengan=with kesabaran=patience luar_biasa=immense .
  questions:
    - Apa yang mula-mula dikritik Sara? | Sikap sarkastis tokoh utamanya. | Alurnya yang lambat. | Deskripsinya yang panjang.
    - Mengapa Sara berubah pikiran? | Dia mengenali dirinya sendiri. | Leo menulis ulang bab itu. | Omar memuji buku itu.

negotiating:
  title: Bernegosiasi
  patterns:
    setting-terms:
      name: Menetapkan syarat kesepakatan
      shape:
        - S V dengan syarat S V
        - S V asalkan S V
      notes: provided-with(dengan_syarat) provided-with(asalkan)
    taking-precautions:
      name: Berjaga-jaga terhadap kemungkinan buruk
      shape:
        - V O , kalau-kalau S V
        - S harus V ; kalau tidak , S akan V
      notes: in-case-with(kalau-kalau) otherwise-with(kalau_tidak)
  sentences:
    setting-terms.1:
      say: S kami=we:kami+EXCLUSIVE | V [ akan=FUTURE ] menandatangani=sign | O kontraknya=contract+DEFINITE | L2 dengan=with syarat=requirement:syarat>on-condition-that@provided-with(dengan_syarat) | S2 Bapak=father:bapak>you | V2 memperbaiki=repair | O2 pipa_airnya=plumbing+DEFINITE .
      also: L2 S2 V2 O2 , S V O
      not: dengan syarat > di syarat / syarat dengan / bersama syarat @fixed-expression(dengan_syarat)
    setting-terms.2:
      say: S aku=i:aku+FAMILIAR | V mau=want>FUTURE bertukar=swap | O giliran_kerja=shift | M denganmu=with+you | L2 asalkan=provided-that@provided-with(asalkan) | S2 kamu=you | V2 memberi_tahu=tell | R2 manajer=manager | T2 sebelumnya=beforehand .
      also:
        - S V O M L2 (T2 S2) V2 R2
        - L2 ((T2 S2) V2 R2 / S2 V2 R2 T2) , S V O M
        - S V M O L2 S2 V2 R2 T2
        - S V O M L2 S2 V2 T2 R2
      not: asalkan > disediakan @provided-with(asalkan) / berasal @word-for-this-sense(asalkan,berasal) / asalkan untuk @word-not-needed(untuk)
    setting-terms.3:
      say: S pengunjung=visitor | V boleh=may-allowed masuk=enter | P [ ke=to ] laboratorium=laboratory | L2 dengan=with syarat=requirement:syarat>on-condition-that@provided-with(dengan_syarat) | S2 [ mereka=they ] | V2 mematuhi=comply | O2 peraturan=rule keselamatan=safety .
      also: L2 S2 V2 O2 , S V P
    setting-terms.4:
      say: S dia=she | V mewariskan=bequeath | O rumahnya=house+her | R kepada=to:kepada pemerintah_kota=town:pemerintah_kota | L2 dengan=with syarat=requirement:syarat>on-condition-that@provided-with(dengan_syarat) | S2 [ rumah=house>it itu=that>DEFINITE ] | V2 dijadikan=become+CAUSATIVE+PASSIVE | C2 perpustakaan=library .
      also: L2 S2 V2 C2 , S V O R
      not: dengan syarat > di syarat / dengan keadaan / oleh syarat @fixed-expression(dengan_syarat)
    setting-terms.5:
      say: S bank=bank | V [ akan=FUTURE ] membiayai=finance-verb | O proyek=project [ itu=that>DEFINITE ] | L2 asalkan=provided-that@provided-with(asalkan) | S2 [ seorang=INDEFINITE ] insinyur=engineer berpengalaman=experienced | V2 mengawasinya=oversee+it .
      also: L2 S2 V2 , S V O
    taking-precautions.1:
      say: V simpanlah=keep+IMPERATIVE | O salinan=copy perjanjiannya=agreement+DEFINITE , | L2 kalau-kalau=in-case@in-case-with(kalau-kalau) | S2 kontraktornya=contractor+DEFINITE | V2 berubah_pikiran=change-mind .
      also: L2 S2 V2 , V O
      not: kalau-kalau > di kasus @in-case-with(kalau-kalau) / kalau-kalau bahwa @word-not-needed(bahwa) / kalau-kalau adalah @word-not-needed(adalah)
    taking-precautions.2:
      say: S kita=we:kita+INCLUSIVE | V harus=must mengonfirmasi=confirm | O pemesanannya=booking+DEFINITE | T hari_ini=today ; | L2 kalau=if>otherwise tidak=not>otherwise@otherwise-with(kalau_tidak) , | S2 [ kita=we:kita+INCLUSIVE ] | V2 [ akan=FUTURE ] kehilangan=forfeit | O2 uang_muka=deposit .
      clauses: 2=main
      also:
        - (T S) V O ; L2 , S2 V2 O2
        - S V T O ; L2 , S2 V2 O2
      not: kalau tidak > tidak kalau / kalau jangan / kalau tanpa @fixed-expression(kalau_tidak)
    taking-precautions.3:
      say: S saya=i | V [ sudah=already ] membawa=bring | O beberapa=a-few sampel=sample , | L2 kalau-kalau=in-case@in-case-with(kalau-kalau) | S2 [ para=PLURAL ] klien=client | V2 ingin=want:ingin membandingkan=compare | O2 warnanya=color+DEFINITE .
      also: L2 S2 V2 O2 , S V O
    taking-precautions.4:
      say: S kamu=you | V harus=must menawar=haggle | P di=at pasar=market ini=this ; | L2 kalau=if>otherwise tidak=not>otherwise@otherwise-with(kalau_tidak) , | S2 [ kamu=you ] | V2 [ akan=FUTURE ] membayar=pay | M2 dua_kali_lipat=twice:dua_kali_lipat .
      clauses: 2=main
      also:
        - P S V ; L2 , S2 V2 M2
        - S P V ; L2 , S2 V2 M2
      not: kalau tidak > tidak kalau / kalau lain / kapan tidak @fixed-expression(kalau_tidak)
    taking-precautions.5:
      say: X [ mohon=please:mohon ] | V rumuskan=formulate+IMPERATIVE | O persyaratan=requirement [ Anda=you:Anda+POLITE>your ] | M dengan_jelas=clearly ; | L2 jika=if:jika>otherwise tidak=not>otherwise@otherwise-with(jika_tidak) , | V2 akan=FUTURE ada=exist | S2 kesalahpahaman=misunderstanding | T2 sejak=since>from awal=outset .
      clauses: 2=main
      also:
        - X V (O M) ; L2 , (T2 V2-S2)
        - mohon Anda rumuskan persyaratan dengan jelas; jika tidak, akan ada kesalahpahaman sejak awal.
    story.1:
      say: S Mia=mia | V ingin=want:ingin | Vb menyewa=rent-verb | O bengkel=workshop kosong=empty milik=POSSESSIVE Pak_Silva=mr-silva , | L2 tetapi=but | V2 takut=fear-verb | S3 harganya=price+DEFINITE | C3 tak_terjangkau=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S dia=she | V menyiapkan=prepare | O pidato=speech panjang_lebar=elaborate:panjang_lebar , | L2 kalau-kalau=in-case | S2 dia=she | V2 harus=must tawar-menawar=haggle:tawar-menawar | M2 dengannya=with+he .
    story.3:
      say: S Anda=you:Anda+POLITE | V boleh=may-allowed memakainya=use+it | M gratis=for-free , | L2 dengan_syarat=on-condition-that | S2 Anda=you:Anda+POLITE | V2 minum=drink | O2 teh=tea | M2 bersama=with:bersama saya=i | T2 setiap=every hari=day Minggu=sunday .
    story.4:
      say: S Bapak=father:bapak>you | V harus=must mengizinkan=let:mengizinkan | O saya=i | Vb membawa=bring | Ob kuenya=cake+DEFINITE ; | L2 kalau_tidak=otherwise , | S2 saya=i | V2 tidak=not bisa=can menerima=accept | O2 tawaran=offer-noun Bapak=father:bapak>your .
      clauses: 2=main
    story.5:
      say: S minum=drink teh=tea hari=day Minggu=sunday itu=that>DEFINITE | V menjadi=become | C satu-satunya=only-adj janji_temu=appointment | S2 yang=RELATIVE | T2 selalu=always | V2 didatangi=attend:mendatangi+PASSIVE | E2@doer-after-verb Mia=mia | M2 tanpa=without>never terlambat=late .
      clauses: 2=in-C
  questions:
    - Apa imbalan yang diinginkan Pak Silva? | Ditemani setiap hari Minggu. | Dibantu di kebun. | Sedikit uang sewa.
    - Mia bersikeras untuk melakukan apa? | Membawa kue. | Mengecat dinding. | Menandatangani kontrak.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Satu peristiwa langsung menyusul yang lain
      shape: baru saja S V , S sudah V
      notes: as-soon-as-with(baru_saja) already-with(sudah)
    not-until-then:
      name: Menegaskan bahwa sesuatu baru terjadi belakangan
      shape:
        - setelah S V , barulah S V
        - S baru V setelah S V
      notes: only-after-with(barulah) only-after-with(baru)
  sentences:
    instant-succession.1:
      say: L2 baru=just:baru>no-sooner@as-soon-as-with(baru_saja) [ saja=only:saja ] | S2 kami=we:kami+EXCLUSIVE | V2 naik=climb:naik | P2 [ ke=to>into ] kano=canoe , | S kano=canoe>it [ itu=that>DEFINITE ] | V [ sudah=already ] mulai=begin | Vb tenggelam=sink-verb .
      also:
        - S2 L2 V2 P2 , S V Vb
        - baru saja kami naik ke kano itu, kano sudah mulai tenggelam.
        - kami baru saja naik ke kano itu, kano sudah mulai tenggelam.
      not: baru saja > saja baru / baru hanya / terbaru saja @fixed-expression(baru_saja)
    instant-succession.2:
      say: L2 baru=just:baru>no-sooner@as-soon-as-with(baru_saja) [ saja=only:saja ] | S2 badai=storm | V2 mencapai=reach:mencapai | O2 kota=town , | S lampu-lampu=light-lamp+PLURAL | V [ sudah=already ] mulai=begin | Vb berkedip-kedip=flicker .
      also: S2 L2 V2 O2 , S V Vb
      not: lampu-lampu sudah mulai > daripada lampu-lampu sudah mulai @word-not-needed(daripada) / lampu-lampu sesudah mulai @word-for-this-sense(sudah,sesudah) / lampu-lampu sudah adalah mulai @word-not-needed(adalah)
    instant-succession.3:
      say: L2 baru=just:baru>hardly@as-soon-as-with(baru_saja) [ saja=only:saja ] | S2 saya=i | V2 membuka=open | O2 gerbang=gate , | S [ seekor=INDEFINITE ] angsa=goose galak=ferocious | T [ langsung=immediately:langsung ] | V menyerang=attack | O [ saya=i ] .
      also: (L2 S2) V2 O2 , (S T) V O
    instant-succession.4:
      say: L2 baru=just:baru>no-sooner@as-soon-as-with(baru_saja) [ saja=only:saja ] | S2 mereka=they | V2 membeli=buy | O2 saham=share-stock [ itu=that>DEFINITE ] , | S harganya=price+its | V [ sudah=already ] anjlok=plummet .
      also: S2 L2 V2 O2 , S V
      not: baru saja > saja baru / baru hanya / barunya saja @fixed-expression(baru_saja)
    instant-succession.5:
      say: L2 baru=just:baru>barely@as-soon-as-with(baru_saja) [ saja=only:saja ] | S2 Tom=tom | V2 menaruh=put | O2 ikan=fish | P2 di=on:di meja=table , | S [ si=DEFINITE ] kucing=cat | T [ langsung=immediately:langsung ] | V menerkamnya=pounce+it .
      also: (L2 S2) V2 O2 P2 , (S T) V
    not-until-then.1:
      say: L2 setelah=after | V2 membayar=pay , | L@correlative-opens-main(barulah) barulah=only:baru+EMPHASIS@only-after-with(barulah) | S saya=i | V menyadari=realize | C3@opener-first(betapa) betapa=how:betapa naifnya=naive | S3 saya=i .
      clauses: 3=O
      also:
        - L L2 V2 S V C3 S3
        - (L S) V C3 S3 L2 V2
        - L2 V2 , S L V C3 S3
      not: barulah > terbaru / barunya / pembaruan @only-after-with(barulah)
    not-until-then.2:
      say: L2 setelah=after>until | S2 kabut=fog | V2 sirna=clear-disperse , | L@correlative-opens-main(barulah) barulah=only:baru+EMPHASIS@only-after-with(barulah) | S kami=we:kami+EXCLUSIVE | V melihat=see | O siluet=silhouette kastel=castle [ itu=that>DEFINITE ] .
      also:
        - L L2 S2 V2 S V O
        - setelah kabut itu sirna, barulah kami melihat siluet kastel.
        - (L S) V O L2 S2 V2
        - L2 S2 V2 , S L V O
      not: barulah kami melihat > barulah melihat kami @subject-before-verb / barulah bahwa kami melihat @word-not-needed(bahwa) / terbaru kami melihat @only-after-with(barulah)
    not-until-then.3:
      say: T setelah=after penyelidikan=investigation [ yang=RELATIVE ] panjang=long , | X barulah=only:baru+EMPHASIS@only-after-with(barulah) | S direktur=director [ itu=that>DEFINITE ] | V mengaku=admit:mengaku | Vb menerima=receive>take | O suap=bribe .
      also:
        - X T S V Vb O
        - (X S) V Vb O T
        - T , S X V Vb O
        - setelah penyelidikan yang panjang itu, barulah direktur mengaku menerima suap.
    not-until-then.4:
      say: S benih=seed ini=this | X baru=only:baru@only-after-with(baru) | V [ akan=FUTURE ] berkecambah=sprout | L2 setelah=after>until | S2 tanahnya=soil+DEFINITE | C2 cukup=enough hangat=warm .
      also:
        - L2 S2 C2 , (X S) V
        - X L2 S2 C2 S V
        - S V X L2 S2 C2
      not: baru akan berkecambah > berkecambah baru akan @adverb-before-verb / terbaru akan berkecambah @only-after-with(baru) / baru berkecambah akan @marker-before-verb(akan)
    not-until-then.5:
      say: L2 setelah=after>when-link | S2 [ kalian=you-plural ] | V2 mencapai=reach:mencapai | O2 puncak=summit , | L@correlative-opens-main(barulah) barulah=only:baru+EMPHASIS@only-after-with(barulah) | S kalian=you-plural | V [ akan=FUTURE ] melihat=see | O seluruh=whole panoramanya=panorama+DEFINITE .
      also:
        - L L2 S2 V2 O2 S V O
        - (L S) V O L2 S2 V2 O2
        - L2 S2 V2 O2 , S L V O
    story.1:
      say: L2 baru_saja=no-sooner | V2 sampai=reach | P2 di=at jembatan=bridge , | S Leo=leo | V melihat=see | O sebuah=INDEFINITE tangan=hand kecil=small | P di=in sungai=river .
    story.2:
      say: M secara_naluriah=instinctively | S dia=he | V terjun=plunge | P ke_dalam=into air=water sedingin_es=icy | L2 dan=and | V2 berjuang=fight | M2 mati-matian=fiercely | M2b melawan=against arus=current-water .
      clauses: 2=main
    story.3:
      say: L2 setelah=after | V2 berenang=swim kembali=back , | L@correlative-opens-main(barulah) barulah=only:baru+EMPHASIS | S dia=he | V menyadari=notice | L3 bahwa=that-clause | S3 dia=he | V3 telah=PERFECT menyelamatkan=rescue | O3 sebuah=INDEFINITE boneka=doll besar=large .
      clauses: 3=O
    story.4:
      say: S situasi=situation itu=that>DEFINITE | V terasa=seem:terasa | C menggelikan=ludicrous | L2 sampai=until | S2 putri=daughter kecil=small Sara=sara | V2 berlari=run | P2 ke_arahnya=toward+he | M2 sambil=while:sambil menangis=cry>tear .
    story.5:
      say: T sudah=already seharian=all+day | S dia=she | V mencari=search | O boneka=doll itu=that , | L2 jadi=so | T2 sekarang=now | S2 kamu=you | C2 pahlawannya=hero-brave+her .
      clauses: 2=main
  questions:
    - Apa yang diangkat Leo dari sungai? | Boneka. | Anak kecil. | Anjing.
    - Siapa yang paling gembira karena penyelamatan itu? | Putri Sara. | Adik Tom. | Atasan Mia.

likeness:
  title: Perumpamaan
  patterns:
    imagined-likeness:
      name: Membandingkan dengan sesuatu yang dibayangkan
      shape:
        - S V seolah-olah S V
        - S V seakan-akan S V
      notes: as-if-with(seolah-olah) as-if-with(seakan-akan)
    drawing-a-parallel:
      name: Menarik persamaan
      shape:
        - sebagaimana S V O , demikian pula S V O
        - sebagaimana S V O , S pun V O
      notes: just-as-with(sebagaimana) correlative-opens-main(demikian_pula) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S dia=he | V berbicara=speak>talk | R kepada=to:kepada rekan-rekan_kerjanya=colleague+PLURAL+his | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 mereka=they | C2 bawahannya=subordinate+his .
      also:
        - R , S V L2 S2 C2
        - L2 S2 C2 , S V R
      not: seolah-olah > sebagai jika @as-if-with(seolah-olah) / mengolah @word-for-this-sense(seolah-olah,mengolah) / seolah-olah yang @word-not-needed(yang)
    imagined-likeness.2:
      say: S dia=she | V tersenyum=smile | M dengan_pongah=smugly , | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 [ dia=she ] | V2 [ sudah=already ] tahu=know | O2 jawabannya=answer-noun+DEFINITE | T2 sejak=since>from awal=beginning .
      also:
        - (S V M / (S M) V) , L2 ((T2 S2) V2 O2 / S2 V2 O2 T2)
        - dia tersenyum dengan pongah, seolah-olah dia sudah sejak awal tahu jawabannya.
        - dia tersenyum dengan pongah, seolah-olah sudah sejak awal dia tahu jawabannya.
        - L2 S2 V2 O2 T2 , S V M
    imagined-likeness.3:
      say: M kenapa=why:kenapa | S kamu=you | V menatapku=look:menatap+i | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 aku=i:aku+FAMILIAR | V2 mengatakan=say:mengatakan | O2 sesuatu=something yang=RELATIVE tidak_peka=insensitive ?
      also: S M V L2 S2 V2 O2
    imagined-likeness.4:
      say: S mesin_cuci=washing-machine tua=old [ itu=that>DEFINITE ] | V bergemuruh=rumble | L2 seakan-akan=as-if:seakan-akan@as-if-with(seakan-akan) | V2 [ ada=exist ] | S2 kereta=train | V2b lewat=pass | P2 di=in>through dapur=kitchen .
      not: seakan-akan > akan @word-for-this-sense(seakan-akan,akan) / sebagai meskipun @as-if-with(seakan-akan) / seakan-akan untuk @word-not-needed(untuk)
      also:
        - S V L2 P2 V2 S2 V2b
        - mesin cuci tua itu bergemuruh seakan-akan ada kereta lewat dapur.
    imagined-likeness.5:
      say: S kita=we:kita+INCLUSIVE | V memakai=use | O air=water | L2 seolah-olah=as-if@as-if-with(seolah-olah) | S2 sumber_daya=resource planet=planet kita=we:kita+INCLUSIVE>our | C2 tak_terbatas=limitless .
      also:
        - L2 S2 C2 , S V O
        - kita memakai air seolah-olah sumber daya planet tak terbatas.
      not: seolah-olah > sebagai kalau @as-if-with(seolah-olah) / seolah-olah untuk @word-not-needed(untuk) / diolah @word-for-this-sense(seolah-olah,diolah)
    drawing-a-parallel.1:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 pelari=runner | V2 membutuhkan=need:membutuhkan | O2 stamina=stamina , | L@correlative-opens-main(demikian_pula) [ demikian=thus pula=also:pula ] | S penulis=writer | V membutuhkan=need:membutuhkan | O kesabaran=patience .
      also:
        - S V O , L2 S2 V2 O2
        - S2 V2 O2 , L S V O ~L2
      not: sebagaimana > bagaimana @word-for-this-sense(sebagaimana,bagaimana) / hanya sebagai @just-as-with(sebagaimana) / sebagaimana bahwa @word-not-needed(bahwa)
    drawing-a-parallel.2:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 [ sebuah=INDEFINITE ] lagu=song | V2 dapat=can:dapat membangkitkan=evoke | O2 kenangan=memory-recollection , | C demikian=thus@stand-in-word(demikian) pula=also:pula | S aroma=smell-noun [ yang=RELATIVE ] akrab=familiar .
      not: demikian pula > pula demikian @word-before-word(demikian,pula) / jadi pula / sehingga pula @fixed-expression(demikian_pula)
      also:
        - S2 V2 O2 , C S ~L2
        - sebagaimana sebuah lagu, aroma yang akrab dapat pula membangkitkan kenangan.
        - sebagaimana sebuah lagu, aroma yang akrab dapat membangkitkan kenangan.
        - sebagaimana sebuah lagu, demikian pula aroma yang akrab dapat membangkitkan kenangan.
        - aroma yang akrab dapat membangkitkan kenangan, sebagaimana sebuah lagu.
        - L2 S2 V2 O2 , S C
    drawing-a-parallel.3:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 parasit=parasite | V2 melemahkan=weaken | O2 pohon=tree , | L@correlative-opens-main(demikian_pula) [ demikian=thus pula=also:pula ] | S kebohongan=deceit | V melemahkan=weaken | O persahabatan=friendship .
      also:
        - S V O , L2 S2 V2 O2
        - S2 V2 O2 , L S V O ~L2
    drawing-a-parallel.4:
      say: L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 saya=i | V2 belajar=learn | M2 dari=from pendahulu=predecessor saya=i>my , | S Anda=you:Anda+POLITE [ pun=also:pun>thus ] | V akan=FUTURE belajar=learn | M dari=from saya=i .
      also: S V M , L2 S2 V2 M2
      not: Anda pun > pun Anda @word-before-word(Anda,pun) / Anda maupun @word-for-this-sense(pun,maupun) / Anda pun adalah @word-not-needed(adalah)
    drawing-a-parallel.5:
      say: S anak-anak=child+PLURAL | V mengandalkan=rely | O orang_tua=parent [ mereka=they>their ] | M untuk=for [ mendapat=get ] rasa_aman=reassurance , | L2 sebagaimana=just-as@just-as-with(sebagaimana) | S2 tanaman=plant | V2 mengandalkan=rely | O2 cahaya=light .
      also:
        - L2 S2 V2 O2 , S V O M
        - M , S V O , L2 S2 V2 O2
        - L2 S2 V2 O2 , M S V O
    story.1:
      say: S anak_magang=apprentice baru=new Tom=tom | V menatap=stare | O sausnya=sauce+her yang=RELATIVE gosong=burn-intransitive>burn | L2 seolah-olah=as-if | S2 dunia=world | V2 telah=PERFECT berakhir=end-verb .
    story.2:
      say: L2 sebagaimana=just-as | S2 anak=child | V2 belajar=learn | V2b berjalan=walk:berjalan | M2 dengan=with>by terjatuh=fall:terjatuh , | S koki=cook-noun pun=also:pun>thus | V belajar=learn | M melalui=through kesalahan=mistake .
    story.3:
      say: S Tom=tom>he | V mengeluarkan=take-out | O wajan=frying-pan yang=RELATIVE hitam_legam=black:hitam_legam | L2 dan=and | V2 memegangnya=hold+it | L3 seakan-akan=as-if:seakan-akan | S3 itu=it | C3 permata=gem berharga=precious .
      clauses: 2=main 3=under-2
    story.4:
      say: S aku=i:aku+FAMILIAR | V menghanguskan=burn | O ini=this | T pada=on:pada hari=day pertamaku=first+my sebagai=as koki=cook-noun , | L2 dan=and | S2 pemadam_kebakaran=firefighter | V2 harus=must datang=come | T2 dua_kali=twice .
      clauses: 2=main
    story.5:
      say: S anak_magang=apprentice>she itu=that>DEFINITE | V tertawa=laugh | L2 lalu=then>and | V2 mulai=begin | T2 lagi=again , | L3 dan=and | T3 kini=now:kini | S3 dua=two wajan=frying-pan hitam=black | V3 tergantung=hang | P3 di_atas=over kompor=stove .
      clauses: 2=main 3=main
  questions:
    - Mengapa anak magang itu sedih? | Sausnya gosong. | Dia memecahkan piring. | Tom membentaknya.
    - Siapa yang dulu merusak wajan tua itu? | Tom. | Omar. | Nina.

degrees:
  title: Tingkatan
  patterns:
    even-less-likely:
      name: Menepis hal yang lebih tidak mungkin
      shape:
        - S tidak V O , apalagi O
        - jangankan V , V pun S tidak …
      notes: let-alone-with(apalagi) let-alone-with(jangankan)
    correcting-an-impression:
      name: Meluruskan kesan yang keliru
      shape:
        - bukannya V , S justru V
        - S lebih V … daripada …
      notes: far-from-with(bukannya) contrast-with(justru) not-so-much-with(daripada)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X nyaris_tidak=barely | V bisa=can merebus=boil | O telur=egg , | L2 apalagi=let-alone@let-alone-with(apalagi) | V2 menyiapkan=prepare | O2 makan_malam=dinner [ yang=RELATIVE ] rumit=elaborate .
      not: apalagi > apabila @word-for-this-sense(apalagi,apabila) / apakah @word-for-this-sense(apalagi,apakah) / apalagi bahwa @word-not-needed(bahwa)
      also: merebus telur Omar nyaris tidak bisa, apalagi menyiapkan makan malam yang rumit.
    even-less-likely.2:
      say: S saya=i | V tidak=not punya=have | O waktu=time | L2 [ untuk=so-that:untuk ] | V2 membaca=read | O2 sinopsisnya=synopsis+DEFINITE , | O2b apalagi=let-alone@let-alone-with(apalagi) seluruh=whole skenarionya=screenplay+DEFINITE .
      also:
        - L2 V2 O2 S V O , O2b
        - V2 O2 S V O , O2b
    even-less-likely.3:
      say: S kita=we:kita+INCLUSIVE | V tidak=not mampu=able>afford membeli=buy>afford | O apartemen=apartment [ di=in ] pinggiran_kota=suburban , | Ob apalagi=let-alone@let-alone-with(apalagi) rumah=house [ di=on:di ] tepi_laut=waterfront .
      not: apalagi rumah > apabila rumah @word-for-this-sense(apalagi,apabila) / apalagi tidak rumah @word-not-needed(tidak) / apalagi bahwa rumah @word-not-needed(bahwa)
      also: membeli apartemen di pinggiran kota kita tidak mampu, apalagi rumah di tepi laut.
    even-less-likely.4:
      say: S [ seorang=INDEFINITE ] profesional=professional-noun pun=even:pun | V tidak=not bisa=can bekerja=work | M dengan=with ketelitian=precision seperti_itu=such , | X@long-phrase-last apalagi=let-alone@let-alone-with(apalagi) [ seorang=INDEFINITE ] amatir=amateur .
      not: profesional pun > pun profesional @word-after-noun(pun) / profesional maupun @word-for-this-sense(pun,maupun) / profesional pun adalah @word-not-needed(adalah)
      also: S , X , V M
    even-less-likely.5:
      say: L2 jangankan=let-alone:jangankan@let-alone-with(jangankan) | V2 meminta_maaf=apologize | M2 atas=for:atas perilakunya=behavior+his yang=RELATIVE tak_termaafkan=inexcusable , | V@emphasis-first menunjukkan=show | O penyesalan=remorse pun=even:pun | S@subject-after-verb dia=he | T@focus-last tidak_pernah=never .
      also:
        - L2 V2 M2 , S T V O
        - jangankan meminta maaf atas perilakunya yang tak termaafkan, dia pun tidak pernah menunjukkan penyesalan.
        - jangankan meminta maaf atas perilakunya yang tak termaafkan, dia menunjukkan penyesalan pun tidak pernah.
        - dia tidak pernah menunjukkan penyesalan, jangankan meminta maaf atas perilakunya yang tak termaafkan.
        - V O S T , L2 V2 M2
        - jangankan meminta maaf atas perilakunya yang tak termaafkan, dia tidak pernah menunjukkan penyesalan.
    correcting-an-impression.1:
      say: L2 bukannya=far-from@far-from-with(bukannya) | V2 [ bersikap=act:bersikap>be ] | C2 bermusuhan=hostile , | S penduduk_desa=villager | X [ justru=but-rather:justru ] | V mengundang=invite | O kami=we:kami+EXCLUSIVE | Vb makan=eat>meal | M bersama=together>share .
      also:
        - S X V O Vb M , L2 V2 C2
        - S L2 V2 C2 , X V O Vb M
        - L2 V2 C2 , X S V O Vb M
      not: bukannya > jauhnya / tidaknya @far-from-with(bukannya) / bukannya dari @word-not-needed(dari)
    correcting-an-impression.2:
      say: S nilai=value cincin=ring ini=this | M lebih=more | V [ bersifat=be:bersifat ] | C sentimental=sentimental | Mb daripada=than@not-so-much-with(daripada) finansial=financial .
      also:
        - S V M C Mb
        - Mb , S M V C
        - nilai cincin ini lebih sentimental daripada bersifat finansial.
      not: daripada > sebagai / kepada / bahwa @not-so-much-with(daripada)
    correcting-an-impression.3:
      say: L2 bukannya=far-from@far-from-with(bukannya) | V2 menghemat=save-economize | O2 waktu=time , | S prosedur=procedure birokratis=bureaucratic ini=this | X [ justru=but-rather:justru ] | M sangat=enormously | V mempersulit=complicate | O pekerjaan=work-noun kami=we:kami+EXCLUSIVE>our .
      also:
        - S X M V O , L2 V2 O2
        - S L2 V2 O2 , X M V O
        - L2 V2 O2 , X S M V O
        - prosedur birokratis ini bukannya menghemat waktu, melainkan justru sangat mempersulit pekerjaan kami.
      not: justru > melainkan @word-for-this-sense(justru,melainkan) / maupun @contrast-with(justru) / justru adalah @word-not-needed(adalah)
    correcting-an-impression.4:
      say: S keberhasilannya=success+her | M lebih=more [ banyak=much ] | V berasal=come:berasal | P dari=from kerja=work-noun:kerja [ yang=RELATIVE ] tekun=conscientious | Mb daripada=than@not-so-much-with(daripada) [ dari=from ] keberuntungan=luck .
      also:
        - S V M P Mb
        - Mb , S M V P
    correcting-an-impression.5:
      say: L2 bukannya=far-from@far-from-with(bukannya) | C2 dangkal=superficial , | S buku=book Anda=you:Anda+POLITE>your | X [ justru=but-rather:justru ] | V mengangkat=raise-question | O pertanyaan=question [ yang=RELATIVE ] mendalam=profound tentang=about ketidakadilan=injustice .
      also:
        - S L2 C2 , X V O
        - L2 C2 , X S V O
        - S X V O , L2 C2
    story.1:
      say: T sebelum=before memberikan=give:memberikan kuliah=lecture umum=public pertamanya=first+her , | S Nina=nina | V tidak=not bisa=can rileks=relax , | L2 apalagi=let-alone | V2 tidur=sleep .
    story.2:
      say: S aku=i:aku+FAMILIAR | C lebih=more takut=afraid | M pada=to:pada pertanyaan=question profesor=professor eksentrik=eccentric itu=that | Mb daripada=than berbicara=speak di_depan=in-front umum=public .
    story.3:
      say: S Nina=nina>her | V menjadi=become | C cemas=apprehensive:cemas>dismay | L2 karena=because | S2 sang=DEFINITE profesor=professor | V2 mengerutkan_dahi=frown | T2 sepanjang=throughout kuliah=lecture , | L3 lalu=then | V3 mengangkat=raise:mengangkat | O3 tangan=hand .
      clauses: 3=beside-2
    story.4:
      say: L2 bukannya=far-from | V2 mengkritik=criticize | O2 penelitian=research Nina=nina>her , | S dia=he | X justru=but-rather:justru | V menyebutnya=call-name+it | C berwawasan=insightful | L3 dan=and | V3 menawarkan=offer | O3 kerja_sama=collaboration>collaborate .
      clauses: 3=main
    story.5:
      say: S dia=he | V mengerutkan_dahi=frown | L2 hanya=only karena=because | S2 kacamatanya=glasses+his | V2 tertinggal=leave-behind:tertinggal | P2 di=on:di kereta=train .
  questions:
    - Apa yang ditawarkan profesor itu? | Bekerja sama dengan Nina. | Menerbitkan isi kuliahnya. | Mengoreksi kesalahannya.
    - Mengapa profesor itu mengerutkan dahi? | Dia tidak membawa kacamata. | Dia tidak bisa mendengar dengan jelas. | Dia sakit kepala.
