imagining:
  title: Berandai-andai
  patterns:
    unreal-condition:
      name: Membayangkan keadaan yang berbeda
      shape:
        - seandainya S V , S akan V
        - S akan V seandainya S V
      notes: unreal-condition-with(seandainya) unreal-result-with(akan)
    making-wishes:
      name: Mengungkapkan angan-angan
      shape:
        - andai saja S V O
        - S berharap S V
      notes: wish-with(andai_saja) wish-with(berharap)
  sentences:
    unreal-condition.1:
      say: L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 [ saya=i ] | V2 punya=have | O2 lebih=more banyak=much waktu=time , | S saya=i | V akan=FUTURE>CONDITIONAL belajar=learn | O bahasa=language lain=other .
      also:
        - S V O L2 S2 V2 O2
        - seandainya saya punya waktu lebih banyak, saya akan belajar bahasa lain.
        - saya akan belajar bahasa lain seandainya saya punya waktu lebih banyak.
        - seandainya saya punya waktu lebih, saya akan belajar bahasa lain.
        - saya akan belajar bahasa lain seandainya saya punya waktu lebih.
        - seandainya saya lebih banyak punya waktu, saya akan belajar bahasa lain.
      not: seandainya > seolah-olah @word-for-this-sense(seandainya,seolah-olah) / apakah @word-for-this-sense(seandainya,apakah) / seandainya bahwa @word-not-needed(bahwa)
    unreal-condition.2:
      say: S kamu=you | V akan=FUTURE>CONDITIONAL melakukan=do | O apa=what | L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | V2 jadi=become>be | C2 jutawan=millionaire ?
      also:
        - L2 V2 C2 , S V O
        - seandainya kamu jadi jutawan, akan melakukan apa?
        - S , L2 V2 C2 , V O
        - akan melakukan apa seandainya kamu jadi jutawan?
    unreal-condition.3:
      say: L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 gaji=salary kami=we:kami+EXCLUSIVE>our | C2 lebih=more tinggi=high , | S kami=we:kami+EXCLUSIVE | V akan=FUTURE>CONDITIONAL@unreal-result-with(akan) membeli=buy | O apartemen=apartment [ yang=RELATIVE ] lebih=more besar=big .
      also: S V O L2 S2 C2
      not: akan membeli > membeli akan @marker-before-verb(akan) / akan untuk membeli @word-not-needed(untuk) / akan dibeli @form-needed(ACTOR_VOICE)
    unreal-condition.4:
      say: S [ para=PLURAL ] pesepeda=cyclist | V akan=FUTURE>CONDITIONAL merasa=feel | C lebih=more aman=safe | L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 penerangan=lighting [ di=in ] terowongan=tunnel ini=this | C2 lebih=more baik=good:baik .
      also:
        - L2 S2 C2 , S V C
        - para pesepeda akan lebih merasa aman seandainya penerangan di terowongan ini lebih baik.
        - seandainya penerangan di terowongan ini lebih baik, para pesepeda akan lebih merasa aman.
    unreal-condition.5:
      say: L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 lebah=bee | V2 menghilang=disappear , | S banyak=many spesies=species tanaman=plant | V tidak=not [ akan=FUTURE>CONDITIONAL ] bertahan_hidup=survive .
      also: S V L2 S2 V2
      not: seandainya lebah menghilang > lebah menghilang seandainya @linker-first / seandainya lebah menghilangkan @transitive-pair(menghilang,menghilangkan) / berandai lebah menghilang @unreal-condition-with(seandainya)
    making-wishes.1:
      say: X@particle-first(andai) andai=if:andai>wish@wish-with(andai_saja) [ saja=only:saja ] | S saya=i | V punya=have | O lebih=more banyak=much energi=energy | T [ pada=in:pada ] pagi=morning hari=day .
      also:
        - X (T S) V O
        - andai saja saya punya energi lebih banyak pada pagi hari.
        - andai saja saya punya energi lebih pada pagi hari.
        - andai saja pada pagi hari saya punya energi lebih banyak.
        - andai saja saya lebih banyak punya energi pada pagi hari.
      not: andai saja > saja andai / andai hanya @fixed-expression(andai_saja) / andai saja bahwa @word-not-needed(bahwa)
    making-wishes.2:
      say: X@particle-first(andai) andai=if:andai>wish@wish-with(andai_saja) [ saja=only:saja ] | S teman_sekamar=roommate saya=i>my | V tidak=not mendengkur=snore | M sekeras=as:se-+loud>so-degree+loudly itu=that .
      not: andai saja teman_sekamar > saja andai teman_sekamar / andai cuma teman_sekamar @fixed-expression(andai_saja) / andai saja untuk teman_sekamar @word-not-needed(untuk)
      also: andai saja teman sekamar saya mendengkur tidak sekeras itu.
    making-wishes.3:
      say: S Sara=sara | V berharap=wish@wish-with(berharap) | S2 jadwalnya=schedule+her di=at rumah_sakit=hospital | C2 [ bisa=can ] lebih=more fleksibel=flexible .
      clauses: 2=O
      also:
        - Sara berharap jadwalnya bisa lebih fleksibel di rumah sakit.
        - Sara berharap di rumah sakit jadwalnya bisa lebih fleksibel.
      not: berharap > harapan @wish-with(berharap) / berharap ke @word-not-needed(ke) / adalah berharap @word-not-needed(adalah)
    making-wishes.4:
      say: X@particle-first(andai) andai=if:andai>wish@wish-with(andai_saja) [ saja=only:saja ] | S kamu=you | V bisa=can melihat=see | O pelangi=rainbow ini=this | M bersama=with:bersama kami=we:kami+EXCLUSIVE .
      also:
        - andai saja kamu bisa bersama kami melihat pelangi ini.
        - X S M V O
    making-wishes.5:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you | T pernah=ever | V berharap=wish@wish-with(berharap) | V2 [ bisa=can ] tinggal=live | P2 di=in pinggiran_kota=suburb [ yang=RELATIVE ] tenang=quiet ?
      clauses: 2=O
      also: X T S V V2 P2
    story.1:
      say: M dengan=with>ADVERBIAL lelah=tired dan=and murung=gloomy , | S Tom=tom | V mengupas=peel | O kentang=potato | P di=in dapurnya=kitchen+his yang=RELATIVE panas=hot .
    story.2:
      say: X@particle-first(andai) andai=if:andai>wish saja=only:saja | S aku=i:aku+FAMILIAR | V punya=have | O kapal_pesiar=yacht , | M bukan=not:bukan>instead-of restoran=restaurant .
    story.3:
      say: L2 seandainya=if:seandainya | V2 punya=have | O2 kapal_pesiar=yacht , | S kamu=you | V akan=FUTURE>CONDITIONAL melakukan=do | O apa=what | T seharian=all+day ?
    story.4:
      say: S aku=i:aku+FAMILIAR | V akan=FUTURE>CONDITIONAL berlayar=sail | P ke=to sebuah=INDEFINITE pulau=island | L2 dan=and | V2 memasak=cook | O2 semur=stew ikan=fish | R2 untuk=for penduduk_desa=villager .
      clauses: 2=main
    story.5:
      say: X selamat=congratulations , | S kamu=you | T baru_saja=just | V membuka=open | O satu=one restoran=restaurant lagi=again>other !
  questions:
    - Apa yang dilakukan Tom sambil berkhayal? | Mengupas kentang. | Mencuci piring. | Memanggang roti.
    - Apa yang akan dilakukan Tom di pulau itu? | Memasak untuk orang lain. | Tidur di pantai. | Membangun rumah.

regrets:
  title: Penyesalan
  patterns:
    unreal-past:
      name: Membayangkan masa lalu yang berbeda
      shape:
        - seandainya tadi S V , S pasti sudah V
        - seandainya waktu itu S V , S tidak akan V
      notes: unreal-past-with(seandainya) time-from-context unreal-result-with(pasti_sudah)
    past-mistakes:
      name: Menyatakan apa yang seharusnya dilakukan
      shape:
        - seharusnya S V O
        - seharusnya S tidak V O
      notes: should-have-with(seharusnya) time-from-context
      forms: harus → seharusnya
  sentences:
    unreal-past.1:
      say: L2 seandainya=if:seandainya@unreal-past-with(seandainya) | T2 [ tadi=earlier:tadi ] | S2 [ saya=i ] | V2 berangkat=leave | T2b lebih=more awal=early , | S saya=i | X [ pasti=must-deduction>CONDITIONAL ] | V sempat_naik=catch-transport | O kereta=train [ itu=that>DEFINITE ] .
      also:
        - L2 (T2 S2 V2 T2b / S2 T2 V2 T2b / S2 V2 T2b T2) , (S X) V O
        - (S X) V O L2 (T2 S2 V2 T2b / S2 T2 V2 T2b / S2 V2 T2b T2)
        - L2 (T2 S2) T2b V2 , (S X) V O
      not: seandainya > seolah-olah @word-for-this-sense(seandainya,seolah-olah) / apakah @unreal-past-with(seandainya) / seandainya bahwa @word-not-needed(bahwa)
    unreal-past.2:
      say: L2 seandainya=if:seandainya@unreal-past-with(seandainya) | T2 [ tadi=earlier:tadi ] | S2 kamu=you | V2 mengikuti=follow | O2 resep=recipe , | S panekuknya=pancake+DEFINITE | V tidak=not [ akan=FUTURE>CONDITIONAL@unreal-result-with(akan) ] gosong=burn-intransitive .
      also:
        - L2 S2 (T2 V2-O2) , S V
        - S V L2 ((T2 S2) V2 O2 / S2 V2 O2 T2)
      not: tidak akan gosong > tidak gosong akan @marker-before-verb(akan) / tidak akan punya gosong @word-not-needed(punya) / jangan akan gosong @word-for-this-sense(tidak,jangan)
    unreal-past.3:
      say: S kita=we:kita+INCLUSIVE | X [ pasti=must-deduction>CONDITIONAL ] | V [ sudah=already ] tiba=arrive | T lebih=more cepat=soon:cepat | L2 seandainya=if:seandainya@unreal-past-with(seandainya) | T2 [ tadi=earlier:tadi ] | S2 [ kita=we:kita+INCLUSIVE ] | V2 memilih=choose | O2 rute=route lain=other .
      also:
        - (S X) V T L2 ((T2 S2) V2 O2 / S2 V2 O2 T2)
        - L2 ((T2 S2) V2 O2 / S2 V2 O2 T2) , (S X) V T
        - kita pasti sudah lebih cepat tiba seandainya tadi kita memilih rute lain.
        - seandainya tadi kita memilih rute lain, kita pasti sudah lebih cepat tiba.
        - kita sudah pasti tiba lebih cepat seandainya tadi kita memilih rute lain.
        - seandainya tadi kita memilih rute lain, kita sudah pasti tiba lebih cepat.
    unreal-past.4:
      say: L2 seandainya=if:seandainya@unreal-past-with(seandainya) | S2 helikopter=helicopter [ itu=that>DEFINITE ] | V2 tidak=not datang=come , | S [ para=PLURAL ] pelaut=sailor | X [ pasti=must-deduction>CONDITIONAL@unreal-result-with(pasti_sudah) ] | V [ sudah=already ] tenggelam=drown .
      also:
        - L2 S2 V2 , X S V
        - (S X) V L2 S2 V2
        - seandainya helikopter tidak datang, para pelaut itu pasti sudah tenggelam.
        - para pelaut itu pasti sudah tenggelam seandainya helikopter tidak datang.
        - seandainya helikopter itu tidak datang, para pelaut sudah pasti tenggelam.
        - para pelaut sudah pasti tenggelam seandainya helikopter itu tidak datang.
      not: pasti sudah > pasti punya / pasti sesudah @unreal-result-with(pasti_sudah) / pasti sudah adalah @word-not-needed(adalah)
    unreal-past.5:
      say: X [ apakah=QUESTION ] | S dia=she | V [ tetap=remain ] akan=FUTURE>CONDITIONAL mengundurkan_diri=resign | L2 seandainya=if:seandainya@unreal-past-with(seandainya) | T2 [ dulu=formerly ] | S2 majikannya=employer+her | V2 membayarnya=pay+she | M2 lebih=more [ banyak=much ] ?
      also:
        - X S V L2 S2 T2 V2 M2
        - L2 (T2 S2) V2 M2 , X S V
        - apakah dia akan tetap mengundurkan diri seandainya dulu majikannya membayarnya lebih banyak?
        - seandainya dulu majikannya membayarnya lebih banyak, apakah dia akan tetap mengundurkan diri?
        - X L2 (T2 S2) V2 M2 , S V
        - X S V L2 S2 V2 M2 T2
        - apakah dia akan tetap mengundurkan diri seandainya majikannya dulu membayarnya lebih banyak?
    past-mistakes.1:
      say: X seharusnya=should:seharusnya@should-have-with(seharusnya) | S saya=i | V membaca=read | O kontrak=contract [ itu=that>DEFINITE ] | M [ dengan=with>ADVERBIAL ] lebih=more teliti=carefully:teliti .
      also:
        - (X S) (V-O M)
        - (X S) V M O
      not: seharusnya saya > keharusan saya @should-have-with(seharusnya) / seharusnya saya punya @word-not-needed(punya) / seharusnya saya untuk @word-not-needed(untuk)
    past-mistakes.2:
      say: X seharusnya=should:seharusnya@should-have-with(seharusnya) | S Bapak=father:bapak>you | V berkonsultasi=consult | M dengan=with dokter=doctor | L2 sebelum=before | V2 minum=take-medicine | O2 obat=medication ini=this .
      also:
        - S X V M L2 V2 O2
        - L2 V2 O2 , (X S) V M
        - X L2 V2 O2 S V M
    past-mistakes.3:
      say: X seharusnya=should:seharusnya@should-have-with(seharusnya) | S kita=we:kita+INCLUSIVE | V tidak=not menghabiskan=spend | O seluruh=whole>all tabungan=savings [ kita=we:kita+INCLUSIVE>our ] | M untuk=for perabot=furniture .
      also:
        - S X V O M
        - kita tidak seharusnya menghabiskan seluruh tabungan kita untuk perabot.
        - tidak seharusnya kita menghabiskan seluruh tabungan kita untuk perabot.
      not: tidak menghabiskan > menghabiskan tidak @negation-before-verb / tidak punya menghabiskan @word-not-needed(punya) / tidak habis @transitive-pair(habis,menghabiskan)
    past-mistakes.4:
      say: S produsen=manufacturer | X seharusnya=should:seharusnya@should-have-with(seharusnya) | V [ sudah=already ] memperingatkan=warn | O pelanggan=customer | M tentang=about kabel=cable [ yang=RELATIVE ] rusak=faulty [ itu=that>DEFINITE ] .
      also:
        - X S V O M
        - produsen itu seharusnya sudah memperingatkan pelanggan tentang kabel yang rusak.
        - seharusnya produsen itu sudah memperingatkan pelanggan tentang kabel yang rusak.
        - produsen sudah seharusnya memperingatkan pelanggan tentang kabel yang rusak itu.
      not: seharusnya sudah > keharusan sudah @should-have-with(seharusnya) / seharusnya untuk @word-not-needed(untuk) / seharusnya punya @word-not-needed(punya)
    past-mistakes.5:
      say: X [ apakah=QUESTION ] | Xb seharusnya=should:seharusnya@should-have-with(seharusnya) | S saya=i | V menanggapi=respond | O kritiknya=criticism+her | M [ dengan=with>ADVERBIAL ] lebih=more tenang=calmly:tenang ?
      also:
        - X (Xb S) (V-O M)
        - X (Xb S) V M O
    story.1:
      say: S Pak_Silva=mr-silva | V kembali=return | P dari=from perjalanan=trip panjang=long | L2 dan=and | V2 mendapati=find:mendapati | O2 kebunnya=garden+his | C2 penuh=full rumput_liar=weed .
      clauses: 2=main
    story.2:
      say: X maaf=sorry , | Xb seharusnya=should:seharusnya | S saya=i | V tidak=not menelantarkan=neglect | O kebun=garden Bapak=father:bapak>your .
    story.3:
      say: L lalu=then | S mereka=they | V menemukan=discover | O sebuah=INDEFINITE labu=pumpkin raksasa=enormous | P di_belakang=behind pagar_tanaman=hedge .
    story.4:
      say: L2 seandainya=if:seandainya | T2 waktu_itu=at-that-time | S2 saya=i | V2 ada=be:ada | P2 di_sini=here , | S tanaman=plant ini=this | X@adverb-before-verb pasti=must-deduction>CONDITIONAL sudah=already | E saya=i | V cabut=remove:mencabut+OBJECT_VOICE | M bersama=together+with rumput_liarnya=weed+DEFINITE .
    story.5:
      say: S labu=pumpkin itu=that>DEFINITE | V memenangkan=win | O hadiah=prize , | L2 dan=and | T2 kini=now:kini | S2 Omar=omar | M2 dengan_bangga=proudly | V2 menyebut=call-name | O2 dirinya=self+his | C2 tukang_kebun=gardener .
      clauses: 2=main
  questions:
    - Di mana labu itu tumbuh? | Di belakang pagar tanaman. | Di samping gerbang. | Di bawah bangku.
    - Mengapa tanaman labu itu tetap hidup? | Omar menelantarkan kebun. | Omar menyiramnya setiap hari. | Pak Silva menutupinya.

getting-things-done:
  title: Membereskan urusan
  patterns:
    having-things-done:
      name: Meminta sesuatu dikerjakan orang lain
      shape:
        - S meminta S di-+V
        - S menyuruh orang V O
      notes: have-done-with(meminta) passive-with(di-) have-done-with(menyuruh_orang)
      forms: saya memperbaiki laptop → saya meminta laptop saya diperbaiki
    making-and-letting:
      name: Membuat atau membiarkan orang bertindak
      shape:
        - S menyuruh O V
        - S membuat O V
        - S membiarkan O V
      notes: causative-with(menyuruh) causative-with(membuat) permission-with(membiarkan)
  sentences:
    having-things-done.1:
      say: S saya=i | V meminta=ask-request@have-done-with(meminta) | S2 laptop=laptop [ saya=i>my ] | V2 diperbaiki=repair+PASSIVE | P2 di=at toko=store dekat=near pasar=market .
      clauses: 2=O
      also:
        - P2 , S V S2 V2
        - saya memperbaiki laptop saya di toko dekat pasar.
        - saya meminta toko di dekat pasar memperbaiki laptop saya.
        - saya meminta toko dekat pasar memperbaiki laptop saya.
        - laptop saya diperbaiki di toko dekat pasar.
      not: diperbaiki > memperbaiki @form-needed(PASSIVE) / adalah diperbaiki @word-not-needed(adalah) / ke diperbaiki @word-not-needed(ke)
    having-things-done.2:
      say: S kami=we:kami+EXCLUSIVE | V [ akan=FUTURE ] menyuruh=tell-instruct@have-done-with(menyuruh_orang) | O orang=person | V2 mengecat=paint | O2 langit-langit=ceiling dapur=kitchen | T minggu=week depan=next .
      clauses: 2=C
      also:
        - (T S) V O V2 O2
        - S V O T V2 O2
    having-things-done.3:
      say: P di_mana=where | S saya=i | V bisa=can meminta=ask-request@have-done-with(meminta) | S2 ijazah=diploma [ saya=i>my ] | V2 diterjemahkan=translate+PASSIVE | M2 ke=to>into [ dalam=inside ] bahasa_Inggris=english ?
      clauses: 2=O
      also:
        - S V S2 V2 M2 P
        - di mana saya bisa menerjemahkan ijazah saya ke dalam bahasa Inggris?
        - saya bisa menerjemahkan ijazah saya ke dalam bahasa Inggris di mana?
        - di mana ijazah saya bisa diterjemahkan ke dalam bahasa Inggris?
        - ijazah saya bisa diterjemahkan ke dalam bahasa Inggris di mana?
      not: meminta ijazah saya diterjemahkan > punya ijazah saya diterjemahkan @have-done-with(meminta) / meminta ijazah saya menerjemahkan @form-needed(PASSIVE) / bertanya ijazah saya diterjemahkan @word-for-this-sense(meminta,bertanya)
    having-things-done.4:
      say: X sebaiknya=should | S Bapak=father:bapak>you | V menyuruh=tell-instruct@have-done-with(menyuruh_orang) | O orang=person | V2 membersihkan=clean-verb | O2 cerobong_asap=chimney | T sebelum=before musim_dingin=winter .
      clauses: 2=C
      also:
        - S X V O V2 O2 T
        - T , (X S) V O V2 O2
        - X T S V O V2 O2
        - S X T V O V2 O2
    having-things-done.5:
      say: S Bu_Novak=ms-novak | V meminta=ask-request@have-done-with(meminta) | S2 brosur=brochure baru=new | V2 dicetak=print+PASSIVE | M2 untuk=for konferensi=conference [ itu=that>DEFINITE ] .
      clauses: 2=O
      also:
        - M2 , S V S2 V2
        - S V (S2 M2 V2 / V2 S2 M2)
        - Bu Novak mencetak brosur baru untuk konferensi itu.
      not: dicetak > mencetak @form-needed(PASSIVE) / adalah dicetak @word-not-needed(adalah) / menjadi dicetak @word-not-needed(menjadi)
    making-and-letting.1:
      say: S klien=client [ itu=that>DEFINITE ] | V menyuruh=tell-instruct>CAUSATIVE@causative-with(menyuruh) | O kami=we:kami+EXCLUSIVE | Vb mengubah=change | Ob desainnya=design+DEFINITE | T tiga=three kali=time-occasion .
      also:
        - (T S) V O Vb Ob
        - S V O T Vb Ob
        - S V O Vb T Ob
      not: menyuruh kami > melakukan kami @causative-with(menyuruh) / menyuruh dengan kami @verb-takes-direct-object(menyuruh) / menyuruh kami ke @word-not-needed(ke)
    making-and-letting.2:
      say: S ibu_kos=landlady | V mengizinkan=let:mengizinkan@permission-with(mengizinkan) | O saya=i | Vb menyimpan=keep-store | Ob sepeda=bicycle | P di=in gudang_bawah_tanah=cellar .
      not: mengizinkan saya > izin saya @permission-with(mengizinkan) / mengizinkan dengan saya @verb-takes-direct-object(mengizinkan) / mengizinkan saya bahwa @word-not-needed(bahwa)
      also: ibu kos saya mengizinkan menyimpan sepeda di gudang bawah tanah.
    making-and-letting.3:
      say: S melodi=melody ini=this | T selalu=always | V membuat=make>CAUSATIVE@causative-with(membuat) | O saya=i | Vb teringat=remember:teringat>think | Ob [ pada=to:pada ] istri=wife [ saya=i>my ] .
      also:
        - S V O T Vb Ob
        - melodi ini selalu membuat saya teringat kepada istri saya.
        - melodi ini membuat saya selalu teringat kepada istri saya.
      not: membuat saya > berbuat saya @word-for-this-sense(membuat,berbuat) / melakukan saya @causative-with(membuat) / membuat kepada saya @verb-takes-direct-object(membuat)
    making-and-letting.4:
      say: X [ tolong=please ] | V jangan=not:jangan+IMPERATIVE biarkan=let@permission-with(membiarkan) | O anjingmu=dog+your | Vb menggigiti=chew:menggigiti | Ob karpet=rug .
      also: V O Vb Ob , X
    making-and-letting.5:
      say: T kemarin=yesterday | S Sara=sara dan=and Omar=omar | V membiarkan=let@permission-with(membiarkan) | O putri=daughter mereka=they>their | Vb menghias=decorate | Ob kue=cake .
      also:
        - S (T V-O-Vb-Ob)
        - kemarin Omar dan Sara membiarkan putri mereka menghias kue.
        - Omar dan Sara membiarkan putri mereka menghias kue kemarin.
        - Omar dan Sara kemarin membiarkan putri mereka menghias kue.
    story.1:
      say: S Omar=omar | V meminta=ask-request | S2 satu-satunya=only-adj setelan_jasnya=suit+his | V2 dicuci=wash+PASSIVE>clean-verb | M2 untuk=for konser=concert sekolah=school .
      clauses: 2=O
    story.2:
      say: L2 sebelum=before | V2 berangkat=leave , | S dia=he | V membiarkan=let | O putrinya=daughter+his | Vb makan=eat | Ob ceri=cherry | P di=on:di pangkuannya=lap+his .
    story.3:
      say: S noda=stain merah=red | V muncul=appear | P di=on:di jasnya=jacket+his , | L2 dan=and | S2 Sara=sara | V2 menyuruhnya=tell-instruct+he | V2b berdiri=stand diam=still-motionless .
      clauses: 2=main
    story.4:
      say: M dengan_tenang=calmly | S Sara=sara>she | V menyematkan=pin-verb | O sekuntum=INDEFINITE+CLASSIFIER tulip=tulip | P di_atas=over noda=stain itu=that>DEFINITE .
    story.5:
      say: P di=at konser=concert itu=that>DEFINITE , | S rekan-rekan_kerjanya=colleague+PLURAL+his | V berkata=say | L2 bahwa=that-clause | S2 Omar=omar>he | T2 belum=not:belum+yet:belum pernah=ever>never | V2 terlihat=look-seem | C2 begitu=so-degree elegan=elegant .
      clauses: 2=O
  questions:
    - Apa penyebab noda itu? | Ceri. | Sup tomat. | Cat merah.
    - Bagaimana Sara mengatasi masalah itu? | Dia menutupi nodanya. | Dia mencuci jasnya. | Dia meminjam setelan jas.

cause-and-effect:
  title: Sebab dan akibat
  patterns:
    degree-and-result:
      name: Menyatakan kadar dan akibatnya
      shape: S begitu C sehingga S V
      notes: degree-result-with(begitu) consequence-with(sehingga)
    growing-together:
      name: Dua hal yang berubah seiring
      shape:
        - semakin C S , semakin C S
        - semakin M S V , semakin M S V
      notes: the-more-with(semakin,semakin) comparison-first
  sentences:
    degree-and-result.1:
      say: S supnya=soup+DEFINITE | C begitu=so-degree@degree-result-with(begitu) asin=salty | L2 sehingga=so:sehingga>that-clause | S2 tak_seorang_pun=nobody | V2 bisa=can memakannya=eat+it .
      also:
        - C S L2 S2 V2
        - supnya begitu asin sehingga tak seorang pun yang bisa memakannya.
        - begitu asin supnya sehingga tak seorang pun yang bisa memakannya.
      not: begitu asin sehingga > begitu asin bahwa @word-for-this-sense(sehingga,bahwa) / begitu asin yang @word-for-this-sense(sehingga,yang) / begitu banyak asin sehingga @word-not-needed(banyak)
    degree-and-result.2:
      say: S kabutnya=fog+DEFINITE | C begitu=so-degree@degree-result-with(begitu) tebal=dense | L2 sehingga=so:sehingga>that-clause | S2 kami=we:kami+EXCLUSIVE | V2 tidak=not bisa=can melihat=see | O2 jembatan=bridge [ itu=that>DEFINITE ] .
      also: C S L2 S2 V2 O2
      not: sehingga > bahwa @word-for-this-sense(sehingga,bahwa) / untuk / daripada @consequence-with(sehingga)
    degree-and-result.3:
      say: S dia=she | V berbicara=speak | M [ dengan=with>ADVERBIAL ] begitu=so-degree@degree-result-with(begitu) percaya_diri=confidently | L2 sehingga=so:sehingga>that-clause | S2 [ para=PLURAL ] investor=investor | V2 memercayai=believe:memercayai | O2 setiap=every ucapannya=remark+her>word .
      also:
        - S M V L2 S2 V2 O2
        - M S V L2 S2 V2 O2
    degree-and-result.4:
      say: S hari=day itu=that | C begitu=so-degree>such@degree-result-with(begitu) melelahkan=exhausting | L2 sampai-sampai=so:sampai-sampai>that-clause@consequence-with(sampai-sampai) | S2 saya=i | V2 tertidur=fall-asleep | T2 saat=during:saat>at makan_malam=dinner .
      also:
        - (S C) L2 (T2 S2-V2)
        - (S C) L2 S2 T2 V2
    degree-and-result.5:
      say: V [ ada=exist ] | S begitu=so-degree@degree-result-with(begitu) banyak=many kandidat=candidate | L2 sehingga=so:sehingga>that-clause | S2 wawancaranya=job-interview+DEFINITE | V2 berlangsung=last-verb | T2@duration-after-verb seminggu=one+week penuh=full>all .
      not: kandidat sehingga > kandidat bahwa @word-for-this-sense(sehingga,bahwa) / kandidat daripada @consequence-with(sehingga) / kandidat sehingga untuk @word-not-needed(untuk)
      also: kandidat ada begitu banyak sehingga wawancaranya berlangsung seminggu penuh.
    growing-together.1:
      say: M2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) sering=often | S2 [ saya=i ] | V2 berlatih=practice-verb , | M@comparison-first semakin=more:semakin percaya_diri=confidently | S saya=i | V berbicara=speak .
      also:
        - M2 S2 V2 , S (M V)
        - semakin saya sering berlatih, semakin percaya diri saya berbicara.
        - semakin sering saya berlatih, semakin saya percaya diri berbicara.
        - semakin saya berlatih, semakin percaya diri saya berbicara.
        - semakin saya berlatih, semakin saya percaya diri berbicara.
        - semakin saya berlatih, saya semakin percaya diri berbicara.
        - semakin saya sering berlatih, semakin saya percaya diri berbicara.
        - semakin saya sering berlatih, saya semakin percaya diri berbicara.
      not: semakin sering > sering semakin @word-before-word(semakin,sering) / paling sering / tersering @the-more-with(semakin,semakin)
    growing-together.2:
      say: C2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) besar=big | S2 pinjamannya=loan+DEFINITE , | C@comparison-first semakin=more:semakin tinggi=high [ pula=also:pula ] | S cicilan=payment:cicilan bulanannya=monthly+DEFINITE .
      also:
        - C2 S2 , S C
        - S2 C2 , S C
      not: semakin tinggi > tinggi semakin @word-before-word(semakin,tinggi) / paling tinggi / semakin tertinggi @the-more-with(semakin,semakin)
    growing-together.3:
      say: M2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) [ sering=often ] | S2 Bapak=father:bapak>you | V2 menggosok=rub | O2 mata=eye , | C@comparison-first semakin=more:semakin gatal=itch | S rasanya=feel:terasa+its .
      also:
        - M2 S2 V2 O2 , S C
        - semakin Bapak sering menggosok mata, semakin gatal rasanya.
        - semakin Bapak sering menggosok mata, rasanya semakin gatal.
    growing-together.4:
      say: M2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) sedikit=little-amount>less | S2 kita=we:kita+INCLUSIVE | V2 memakai=use | O2 plastik=plastic , | M@comparison-first semakin=more:semakin sedikit=little-amount>less [ pula=also:pula ] | S kita=we:kita+INCLUSIVE | V merusak=harm-verb | O lingkungan=environment .
      also:
        - M2 S2 V2 O2 , S M V O
        - semakin sedikit memakai plastik, semakin sedikit pula kita merusak lingkungan.
    growing-together.5:
      say: T2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) lama=long-time | S2 kekeringan=drought | V2 [ berlangsung=last-verb ] , | C@comparison-first semakin=more:semakin mahal=expensive | S [ harga=price ] gandum=wheat .
      also:
        - T2 S2 V2 , S C
        - semakin lama berlangsung kekeringan, semakin mahal harga gandum.
        - kekeringan berlangsung semakin lama, harga gandum semakin mahal.
      not: semakin mahal > mahal semakin @word-before-word(semakin,mahal) / semakin termahal / paling mahal @the-more-with(semakin,semakin)
    story.1:
      say: S kucing=cat Pak_Silva=mr-silva | V memanjat=climb | O pohon_pinus=pine-tree | M begitu=so-degree tinggi=high-adv | L2 sehingga=so:sehingga>that-clause | S2 tak_seorang_pun=nobody | V2 bisa=can menjangkaunya=reach:menjangkau+it .
    story.2:
      say: M2@comparison-first semakin=more:semakin keras=loud>loudly | S2 para=PLURAL tetangga=neighbor | V2 berteriak=shout , | M@comparison-first semakin=more:semakin jauh=far | S kucing=cat>it itu=that>DEFINITE | V merayap=crawl | P di=at sepanjang=along dahan=branch .
    story.3:
      say: S Leo=leo | V memanjat=climb | O pohon=tree itu=that>DEFINITE , | L2 tetapi=but | V2 menjadi=become | C2 begitu=so-degree takut=scared | L3 sehingga=so:sehingga>that-clause | V3 tidak=not bisa=can bergerak=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kucing=cat itu=that>DEFINITE | V menguap=yawn , | V2 melangkahi=step-verb:melangkahi+over | O2 Leo=leo>he , | L3 lalu=then>and | V3 turun=descend | M3 untuk=for makan_malam=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S Pak_Silva=mr-silva | V membawa=bring | O tangga=ladder | L2 dan=and | V2 berjanji=promise | V2b tidak=not akan=FUTURE memberi_tahu=tell | R2 wartawan=journalist mana_pun=any .
      clauses: 2=main
  questions:
    - Mengapa Leo berhenti bergerak? | Dia ketakutan. | Dia terluka. | Mantelnya tersangkut.
    - Siapa yang akhirnya memerlukan tangga? | Leo. | Si kucing. | Anak tetangga.

in-what-order:
  title: Urutan kejadian
  patterns:
    earlier-past:
      name: Menyatakan apa yang sudah lebih dulu terjadi
      shape:
        - ketika S V , S sudah V
        - S V bahwa S telah V
      notes: earlier-past-with(sudah) earlier-past-with(telah) marker-before-verb(sudah)
    time-limits:
      name: Menyatakan kapan sesuatu mulai atau berakhir
      shape:
        - begitu S V , S V
        - S V sampai S V
      notes: as-soon-as-with(begitu) until-with(sampai)
  sentences:
    earlier-past.1:
      say: L2 ketika=when-link | S2 saya=i | V2 sampai=reach , | S kedutaan=embassy [ itu=that>DEFINITE ] | T sudah=already@earlier-past-with(sudah) | V tutup=close:tutup .
      also:
        - S T V L2 S2 V2
        - S , L2 S2 V2 , T V
      not: sudah > sesudah @word-for-this-sense(sudah,sesudah) / punya sudah @word-not-needed(punya) / sudah adalah @word-not-needed(adalah)
    earlier-past.2:
      say: S Mia=mia | V menyadari=realize | L2 [ bahwa=that-clause ] | S2 dia=she | V2 [ telah=PERFECT@earlier-past-with(telah) ] salah_memahami=misunderstand | O2 pertanyaan=question klien=client .
      clauses: 2=O
      not: telah salah_memahami > salah_memahami telah @marker-before-verb(telah) / setelah salah_memahami @word-for-this-sense(telah,setelah) / punya salah_memahami @earlier-past-with(telah)
      also: S V V2 O2 ~L2 ~S2
    earlier-past.3:
      say: L2 ketika=when-link | S2 tukang_leding=plumber | V2 tiba=arrive , | S kami=we:kami+EXCLUSIVE | T sudah=already@earlier-past-with(sudah) | V memperbaiki=fix | O kebocorannya=leak-noun+DEFINITE .
      also: S T V O L2 S2 V2
      not: sudah memperbaiki > memperbaiki sudah @marker-before-verb(sudah) / sudah punya memperbaiki @word-not-needed(punya) / sudah perbaikan @form-needed(ACTOR_VOICE)
    earlier-past.4:
      say: X [ apakah=QUESTION ] | S kamu=you | T [ sudah=already@earlier-past-with(sudah) ] pernah=ever | V memakai=use | O mikroskop=microscope | L2 sebelum=before | V2 [ mulai=start ] belajar=study | O2 biologi=biology ?
      also:
        - L2 V2 O2 , X S T V O
        - X L2 V2 O2 S T V O
        - X T S V O L2 V2 O2
        - sebelum kamu mulai belajar biologi, apakah sudah pernah memakai mikroskop?
        - apakah sudah pernah memakai mikroskop sebelum kamu mulai belajar biologi?
    earlier-past.5:
      say: S [ para=PLURAL ] penumpang=passenger | C marah_besar=furious | L2 karena=because | S2 barang_bawaan=belongings [ mereka=they>their ] | V2 [ telah=PERFECT@earlier-past-with(telah) ] lenyap=vanish .
      also:
        - L2 S2 V2 , S C
        - karena barang bawaan para penumpang telah lenyap, mereka marah besar.
    time-limits.1:
      say: S aku=i:aku+FAMILIAR | V [ akan=FUTURE ] meneleponmu=call+you | L2 begitu=as-soon-as@as-soon-as-with(begitu) | S2 seminarnya=seminar+DEFINITE | V2 berakhir=end-verb .
      also:
        - L2 S2 V2 , S V
        - aku akan segera meneleponmu begitu seminarnya berakhir.
        - aku akan meneleponmu segera begitu seminarnya berakhir.
        - begitu seminarnya berakhir, aku akan segera meneleponmu.
        - begitu seminarnya berakhir, aku akan meneleponmu segera.
        - segera begitu seminarnya berakhir, aku akan meneleponmu.
      not: begitu > begini @word-for-this-sense(begitu,begini) / segera / sebagai segera @as-soon-as-with(begitu)
    time-limits.2:
      say: V aduk=stir+IMPERATIVE | O adonannya=mixture+DEFINITE | M perlahan=gently | L2 sampai=until@until-with(sampai) | V2 [ menjadi=become ] | C2 halus=smooth .
      also:
        - (V M) O L2 V2 C2
        - (V M) L2 O V2 C2
      not: sampai > tiba @word-for-this-sense(sampai,tiba) / ke @until-with(sampai) / sampai bahwa @word-not-needed(bahwa)
    time-limits.3:
      say: L2 begitu=as-soon-as@as-soon-as-with(begitu) | S2 [ sang=DEFINITE ] dirigen=conductor | V2 muncul=appear , | S penonton=audience | V mulai=begin | Vb bertepuk_tangan=clap .
      also:
        - S V Vb L2 S2 V2
        - L2 S2 V2 , S Vb ~V
        - L2 V2 S2 , S V Vb
    time-limits.4:
      say: S kami=we:kami+EXCLUSIVE | V tidak=not bisa=can memulai=start:memulai | O proyek=project [ ini=this ] | L2 sampai=until@until-with(sampai) | S2 [ kami=we:kami+EXCLUSIVE ] | V2 menerima=receive | O2 pembayaran=payment .
      also: L2 S2 V2 O2 , S V O
    time-limits.5:
      say: S [ para=PLURAL ] pejalan_kaki=pedestrian | V menunggu=wait | M dengan_sabar=patiently | L2 sampai=until@until-with(sampai) | S2 lampu_lalu_lintas=traffic-light | V2 [ menjadi=become ] | C2 hijau=green .
      also:
        - (M S) V L2 S2 V2 C2
        - L2 S2 V2 C2 , S (V M)
      not: sampai > tiba @word-for-this-sense(sampai,tiba) / kepada @until-with(sampai) / sampai bahwa @word-not-needed(bahwa)
    story.1:
      say: S Nina=nina | V mengerjakan=work:mengerjakan | O skripsinya=thesis+her | L2 sampai=until | S2 laptopnya=laptop+her | M2 tiba-tiba=suddenly | V2 rusak=break-down | T2 saat=during:saat>at fajar=dawn .
    story.2:
      say: S dia=she | T tidak_pernah=never | V membuat=make | O cadangan=backup , | L2 jadi=so | S2 dia=she | V2 menelepon=call | O2 Tom=tom | M2 sambil=while:sambil menangis=cry>tear .
      clauses: 2=main
    story.3:
      say: L2 begitu=as-soon-as | V2 mendengar=hear | O2 kabar=news itu=that>DEFINITE , | S Tom=tom>he | V membawakannya=bring:membawakan+she | O salinan=copy cetak=print .
    story.4:
      say: S Nina=nina>she | V lupa=forget | L2 bahwa=that-clause | S2 dia=she | V2 telah=PERFECT mengirim=send | O2 drafnya=draft+DEFINITE | R2 kepada=to:kepada Tom=tom>he | T2 pada=on:pada hari=day Minggu=sunday .
      clauses: 2=O
    story.5:
      say: S aku=i:aku+FAMILIAR | V tidak=not mengerti=understand | O apa-apa=anything:apa-apa>nothing , | L2 tapi=but:tapi | M2 dengan_bangga=proudly | S2 aku=i:aku+FAMILIAR | V2 menunjukkannya=show+it | R2 kepada=to:kepada setiap=every pelanggan=customer !
      clauses: 2=main
  questions:
    - Nina lupa tentang apa? | Bahwa Tom punya drafnya. | Kata sandinya. | Tanggal ujiannya.
    - Apa yang dilakukan Tom dengan skripsi itu? | Menunjukkannya kepada pelanggan. | Mengoreksi kesalahannya. | Menulisinya dengan resep.

making-a-case:
  title: Berargumen
  patterns:
    adding-a-point:
      name: Menambahkan hal yang lebih kuat
      shape:
        - S tidak hanya C , tetapi juga C
        - S bukan hanya C , melainkan juga C
      notes: not-only-with(tidak_hanya,tetapi_juga) not-only-with(bukan_hanya,melainkan_juga)
    one-or-none:
      name: Salah satu atau tidak keduanya
      shape:
        - S V O atau O
        - baik S maupun S tidak V
        - entah S V , atau S V
      notes: either-or-with(atau) fixed-pair(baik,maupun) negative-concord(maupun)
  sentences:
    adding-a-point.1:
      say: S apartemen=apartment ini=this | C tidak=not hanya=only@not-only-with(tidak_hanya,tetapi_juga) nyaman=cozy , | Cb tetapi=but juga=also terjangkau=affordable .
      also:
        - apartemen ini tidak hanya terjangkau, tetapi juga nyaman.
        - apartemen ini tidak hanya nyaman, tetapi terjangkau juga.
        - tidak hanya nyaman, apartemen ini juga terjangkau.
        - tidak hanya nyaman, tetapi apartemen ini juga terjangkau.
        - apartemen ini tidak hanya nyaman, juga terjangkau.
      not: tidak hanya > tanpa hanya / tidak sendiri / tidak satu-satunya @not-only-with(tidak_hanya,tetapi_juga)
    adding-a-point.2:
      say: S energi=energy surya=solar | C tidak=not hanya=only@not-only-with(tidak_hanya,tetapi_juga) lebih=more bersih=clean , | Cb tetapi=but juga=also lebih=more murah=cheap | M daripada=than batu_bara=coal .
      also:
        - S C M , Cb
        - M , S C , Cb
        - energi surya tidak hanya lebih murah, tetapi juga lebih bersih daripada batu bara.
        - tidak hanya lebih bersih, energi surya juga lebih murah daripada batu bara.
        - energi surya tidak hanya lebih bersih, tetapi lebih murah juga daripada batu bara.
        - energi surya tidak hanya lebih murah daripada batu bara, tetapi juga lebih bersih.
      not: tetapi juga > juga tetapi @word-before-word(tetapi,juga) / atau juga / maupun juga @not-only-with(tidak_hanya,tetapi_juga)
    adding-a-point.3:
      say: S Anda=you:Anda+POLITE | X@adverb-before-verb tidak=not hanya=only@not-only-with(tidak_hanya,tetapi_juga) | V mengidentifikasi=identify | O masalahnya=problem+DEFINITE , | L2 tetapi=but juga=also | V2 menemukan=find | O2 solusinya=solution+DEFINITE .
      clauses: 2=main
      also:
        - tidak hanya mengidentifikasi masalahnya, Anda juga menemukan solusinya.
        - tidak hanya mengidentifikasi masalahnya, tetapi Anda juga menemukan solusinya.
        - Anda tidak hanya mengidentifikasi masalahnya, tetapi menemukan solusinya juga.
    adding-a-point.4:
      say: S vaksin=vaccine | X@adverb-before-verb tidak=not hanya=only@not-only-with(tidak_hanya,tetapi_juga) | V melindungi=protect | O anak-anak=child+PLURAL kita=we:kita+INCLUSIVE>our , | Ob tetapi=but juga=also seluruh=whole masyarakat=community .
      also:
        - S V X O , Ob
        - vaksin tidak hanya melindungi anak-anak kita, tetapi seluruh masyarakat juga.
        - tidak hanya anak-anak kita, vaksin juga melindungi seluruh masyarakat.
        - vaksin tidak hanya melindungi anak-anak, tetapi juga seluruh masyarakat kita.
    adding-a-point.5:
      say: S dia=she | C bukan=not:bukan hanya=only@not-only-with(bukan_hanya,melainkan_juga) rekan_kerja=colleague [ saya=i>my ] , | Cb melainkan=but-rather juga=also teman=friend terdekat=close-adj+SUPERLATIVE saya=i>my .
      also:
        - bukan hanya rekan kerja saya, dia juga teman terdekat saya.
        - dia bukan hanya rekan kerja saya, melainkan teman terdekat saya juga.
      not: melainkan juga > juga melainkan @word-before-word(melainkan,juga) / kecuali juga / maupun juga @not-only-with(bukan_hanya,melainkan_juga)
    one-or-none.1:
      say: S kita=we:kita+INCLUSIVE | V bisa=can menunda=postpone | O konferensi=conference [ itu=that>DEFINITE ] | L2 atau=or@either-or-with(atau) | V2 mengadakannya=hold-event+it | M2 secara_daring=online .
      clauses: 2=main
      not: atau > daripada / apakah @either-or-with(atau) / atau untuk @word-not-needed(untuk)
    one-or-none.2:
      say: S saya=i | V tidak=not punya=have | O waktu=time maupun=nor@neither-nor-with(maupun) tenaga=energy:tenaga | M untuk=for bertengkar=argue>argument-quarrel .
      also:
        - M , S V O
        - saya tidak punya tenaga maupun waktu untuk bertengkar.
        - saya tidak punya baik waktu maupun tenaga untuk bertengkar.
        - saya tidak punya baik tenaga maupun waktu untuk bertengkar.
        - untuk bertengkar, saya tidak punya baik waktu maupun tenaga.
        - baik waktu maupun tenaga untuk bertengkar, saya tidak punya.
        - baik waktu maupun tenaga, saya tidak punya untuk bertengkar.
      not: maupun > meskipun @word-for-this-sense(maupun,meskipun) / maupun tidak @word-not-needed(tidak) / baik @neither-nor-with(maupun)
    one-or-none.3:
      say: S Anda=you:Anda+POLITE | V bisa=can mengajukan=submit | O permohonan=application | M secara=ADVERBIAL daring=online atau=or@either-or-with(atau) [ secara=ADVERBIAL ] langsung=in-person .
      also:
        - Anda bisa mengajukan permohonan secara langsung atau secara daring.
        - Anda bisa mengajukan permohonan secara langsung atau daring.
        - S V M O
    one-or-none.4:
      say: S [ baik=both:baik>neither@fixed-pair(baik,maupun) ] penjual=seller maupun=nor produsen=manufacturer | V tidak=not@negative-concord(maupun) menjawab=answer | O keluhan=complaint saya=i>my .
      also: baik produsen maupun penjual tidak menjawab keluhan saya.
      not: baik penjual maupun > baik penjual tetapi / bagus penjual maupun @fixed-pair(baik,maupun) / maupun penjual baik @word-before-word(baik,maupun)
    one-or-none.5:
      say: L@linker-first [ entah=either@either-or-with(entah) ] | S termometer=thermometer ini=this | C rusak=faulty , | L2 atau=or | S2 kamu=you | C2 demam=fever tinggi=high .
      clauses: 2=main
      also: L S2 C2 , L2 S C
    story.1:
      say: S hidangan_penutup=dessert baru=new Tom=tom | X@adverb-before-verb tidak=not hanya=only | V berisi=contain | O persik=peach , | Ob tetapi=but juga=also zaitun=olive .
    story.2:
      say: S baik=both:baik>neither Mia=mia maupun=nor Leo=leo | V tidak=not sanggup=can:sanggup makan=eat | O lebih=more dari=than:dari sesendok=one+spoonful .
    story.3:
      say: X terus_terang=frankly , | S kamu=you | V harus=must mengubah=change | O resepnya=recipe+DEFINITE | L2 atau=or | V2 mencari=look-for>find | O2 teman=friend yang=RELATIVE lebih=more berani=brave .
      clauses: 2=main
    story.4:
      say: M dengan=with>ADVERBIAL agak=rather>slightly tersinggung=offended , | S Tom=tom | V menambahkan=add | O sedikit=a-little>some cuka=vinegar | L2 dan=and | V2 menyajikan=serve | O2 hidangan_penutup=dessert itu=that>DEFINITE | M2 sebagai=as salad=salad .
      clauses: 2=main
    story.5:
      say: S teman-temannya=friend+PLURAL+his | V melahap=eat:melahap | O semuanya=everything | L2 dan=and | V2 menyebutnya=call-name+he | C2 genius=genius .
      clauses: 2=main
  questions:
    - Apa yang ditambahkan Tom ke hidangan itu? | Cuka. | Madu. | Krim.
    - Bagaimana pendapat Mia dan Leo tentang salad itu? | Mereka sangat menyukainya. | Rasanya terlalu asam. | Rasanya terlalu manis.

adding-detail:
  title: Menambahkan rincian
  patterns:
    owner-or-place:
      name: Menjelaskan lewat kepemilikan atau tempat
      shape:
        - … yang S+nya V
        - … tempat S V
      notes: whose-with(yang) possessive-ending where-clause-with(tempat)
      forms:
        - putri rekan saya → rekan yang putrinya …
        - kami tinggal di pondok → pondok tempat kami tinggal
    extra-information:
      name: Menyisipkan keterangan tambahan
      shape:
        - S , yang V … , V O
        - … , tempat S V
      notes: extra-information relative-after-noun
  sentences:
    owner-or-place.1:
      say: S saya=i | V punya=have | O [ seorang=INDEFINITE ] rekan_kerja=colleague | L2 yang=RELATIVE>whose-link@whose-with(yang) | S2 putrinya=daughter+her@possessive-ending | V2 bermain=play-music | O2 selo=cello .
      clauses: 2=in-O
      not: yang putrinya > siapa putrinya @word-for-this-sense(yang,siapa) / yang putri @word-needed(-nya) / bahwa putrinya @word-for-this-sense(yang,bahwa)
    owner-or-place.2:
      say: S inilah=this+EMPHASIS | C pondok=cottage | P2 tempat=where-link@where-clause-with(tempat) | S2 kami=we:kami+EXCLUSIVE | V2 menghabiskan=spend-time | O2 musim_panas=summer pertama=first [ kami=we:kami+EXCLUSIVE>our ] | M2 bersama=together .
      clauses: 2=in-C
      also:
        - S C P2 S2 M2 V2 O2
        - S C P2 S2 V2 M2 O2
      not: tempat > yang / mana / ke mana @where-clause-with(tempat)
    owner-or-place.3:
      say: S [ para=PLURAL ] penumpang=passenger | L2 yang=RELATIVE>whose-link@whose-with(yang) | S2 penerbangannya=flight+their:-nya@possessive-ending | V2 dibatalkan=cancel+PASSIVE | V [ akan=FUTURE ] menerima=receive | O ganti_rugi=compensation .
      clauses: 2=in-S
      not: yang penerbangannya > yang penerbangan @word-needed(-nya) / siapa penerbangannya @word-for-this-sense(yang,siapa) / bahwa penerbangannya @word-for-this-sense(yang,bahwa)
    owner-or-place.4:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you | V tahu=know | O tempat=place+where-link@where-clause-with(tempat) | S2 saya=i | V2 bisa=can menyewa=rent-verb | O2 skuter=scooter ?
      clauses: 2=in-O
      also:
        - apakah Ibu tahu tempat menyewa skuter?
        - apakah Ibu tahu tempat bisa menyewa skuter?
    owner-or-place.5:
      say: S Leo=leo | V mewawancarai=interview-verb | O [ seorang=INDEFINITE ] pengarang=author | L2 yang=RELATIVE>whose-link@whose-with(yang) | S2 novel=novel pertamanya=first+his | V2 menjadi=become | C2 buku_laris=bestseller .
      clauses: 2=in-O
      also: S V O L2 S2 C2 ~V2
    extra-information.1:
      say: S tetangga=neighbor saya=i>my , | X@aside-after-phrase [ seorang=INDEFINITE ] pensiunan=retired@extra-information insinyur=engineer , | V memperbaiki=repair | O teleskop=telescope saya=i>my .
      also:
        - tetangga saya, seorang insinyur pensiunan, memperbaiki teleskop saya.
        - seorang pensiunan insinyur, tetangga saya, memperbaiki teleskop saya.
    extra-information.2:
      say: S penggilingan=mill tua=old [ itu=that>DEFINITE ] , | S2 yang=RELATIVE@extra-information | C2 kosong=empty | T2 [ selama=for-duration ] puluhan_tahun=decade:puluhan_tahun , | T kini=now:kini | V menjadi=become>be | C museum=museum .
      clauses: 2=in-S
      also:
        - S , S2 T2 C2 , T V C
        - T S , S2 (T2 C2) , V C
        - penggilingan tua yang kosong selama puluhan tahun itu kini menjadi museum.
        - penggilingan tua yang selama puluhan tahun kosong itu kini menjadi museum.
        - kini penggilingan tua yang kosong selama puluhan tahun itu menjadi museum.
        - kini penggilingan tua yang selama puluhan tahun kosong itu menjadi museum.
        - penggilingan tua itu, yang kosong selama puluhan tahun, kini adalah museum.
        - penggilingan tua itu, yang selama puluhan tahun kosong, kini adalah museum.
        - penggilingan tua yang kosong selama puluhan tahun itu kini adalah museum.
        - penggilingan tua yang selama puluhan tahun kosong itu kini adalah museum.
        - kini penggilingan tua itu, yang kosong selama puluhan tahun, adalah museum.
      not: yang > apa @word-for-this-sense(yang,apa) / bahwa @word-for-this-sense(yang,bahwa) / yang adalah @no-verb-be
    extra-information.3:
      say: S Bu_Novak=ms-novak , | S2 yang=RELATIVE@extra-information | T2 jarang=seldom | V2 memuji=praise | O2 [ orang=people>anyone ] , | V menyebut=call-name | O sketsa=sketch saya=i>my | C [ sebuah=INDEFINITE ] mahakarya=masterpiece .
      clauses: 2=in-S
      not: yang > siapa @word-for-this-sense(yang,siapa) / yang dia @word-not-needed(dia) / bahwa @word-for-this-sense(yang,bahwa)
      also: Bu Novak, yang jarang memuji orang, menyebut bahwa sketsa saya sebuah mahakarya.
    extra-information.4:
      say: S kain=fabric ini=this , | S2 yang=RELATIVE@extra-information | E2 saya=i | V2 beli=buy+OBJECT_VOICE | P2 di=in India=india , | V diwarnai=dye+PASSIVE | M dengan=with>by tangan=hand .
      clauses: 2=in-S
      also:
        - kain yang saya beli di India ini diwarnai dengan tangan.
        - kain ini, yang diwarnai dengan tangan, saya beli di India.
      not: saya beli > saya membeli / saya dibeli @form-needed(OBJECT_VOICE) / beli saya @doer-before-verb
    extra-information.5:
      say: S Leo=leo | T sering=often | V kembali=return | P ke=to Kairo=cairo , | P2 tempat=where-link@extra-information | S2 dia=he | T2 pernah=once-formerly | V2 belajar=study | O2 jurnalistik=journalism .
      clauses: 2=in-P
    story.1:
      say: S Mia=mia , | S2 yang=RELATIVE | V2 menggemari=adore | O2 buku=book tua=old , | V menemukan=find | O selembar=INDEFINITE+CLASSIFIER foto=photo | P di=at dalam=inside>in salah_satunya=one+of+they | Pb di=at pasar=market .
      clauses: 2=in-S
    story.2:
      say: S foto=photo>it itu=that>DEFINITE | V memperlihatkan=show:memperlihatkan | O seorang=INDEFINITE wanita=woman muda=young | P di=on:di beranda=porch rumah=house | P2 tempat=where-link | S2 Pak_Silva=mr-silva | V2 tinggal=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V membawa=bring | O foto=photo itu=that>DEFINITE | R kepada=to:kepada Pak_Silva=mr-silva , | S2 yang=RELATIVE | V2 memandanginya=gaze+it | M2 dalam=in:dalam diam=silence:diam .
      clauses: 2=in-R
    story.4:
      say: S ini=this | C istri=wife saya=i>my , | L2 yang=RELATIVE>whose-link | S2 buku=book favoritnya=favorite+her | E2 saya=i | V2 pinjamkan=lend+OBJECT_VOICE | R2 kepada=to:kepada seseorang=someone | T2 empat_puluh=forty tahun=year yang_lalu=ago .
      clauses: 2=in-C
    story.5:
      say: T keesokan=next:keesokan paginya=morning+DEFINITE , | S dia=he | V menemukan=find | O buku=book itu=that | P di=on:di berandanya=porch+his , | M bersama=with:bersama secarik=INDEFINITE+CLASSIFIER catatan=note dari=from Mia=mia .
  questions:
    - Apa yang dulu terjadi pada buku itu? | Pak Silva meminjamkannya. | Istrinya menjualnya. | Seorang pencuri mengambilnya.
    - Apa yang ditemukan Pak Silva keesokan paginya? | Buku favorit istrinya. | Foto yang lain. | Sepucuk surat lama.

decisions:
  title: Keputusan
  patterns:
    action-left-out:
      name: Mengganti atau melewatkan suatu tindakan
      shape:
        - alih-alih V O , S V O
        - S V O tanpa V
      notes: instead-with(alih-alih) without-doing-with(tanpa) shared-subject
    preferring-an-action:
      name: Lebih menyukai satu tindakan daripada yang lain
      shape:
        - S lebih suka V daripada V
        - lebih baik S V daripada V
      notes: preference-with(lebih_suka) than-with(daripada)
  sentences:
    action-left-out.1:
      say: L2 alih-alih=instead-of@instead-with(alih-alih) | V2 membeli=buy | O2 laptop=laptop baru=new , | S saya=i | V memperbaiki=repair | O yang=NOMINALIZER@stand-in-word(yang) lama=old:lama .
      also:
        - S V O L2 V2 O2
        - alih-alih membeli yang baru, saya memperbaiki laptop lama.
        - saya memperbaiki laptop lama alih-alih membeli yang baru.
        - S , L2 V2 O2 , V O
        - alih-alih membeli baru, saya memperbaiki laptop yang lama.
        - saya memperbaiki laptop yang lama alih-alih membeli baru.
      not: alih-alih > beralih @word-for-this-sense(alih-alih,beralih) / alih-alih dari @word-not-needed(dari) / alih-alih bahwa @word-not-needed(bahwa)
    action-left-out.2:
      say: S dia=he | V menandatangani=sign | O kontrak_sewa=lease [ itu=that>DEFINITE ] | L2 tanpa=without@without-doing-with(tanpa) | V2 berkonsultasi=consult | M2 dengan=with pengacara=lawyer .
      also:
        - L2 V2 M2 , S V O
        - S , L2 V2 M2 , V O
      not: tanpa berkonsultasi > tanpa tidak berkonsultasi @single-negative(tanpa) / tanpa untuk berkonsultasi @word-not-needed(untuk) / berkonsultasi tanpa @linker-first
    action-left-out.3:
      say: S kita=we:kita+INCLUSIVE | X sebaiknya=should | V bekerja_sama=cooperate , | L2 bukannya=instead-of:bukannya@instead-with(bukannya) | V2 saling=each-other menyalahkan=blame .
      also:
        - X S V , L2 V2
        - L2 V2 , (X S) V
    action-left-out.4:
      say: X [ apakah=QUESTION ] | S [ kamu=you ] | V bisa=can mengerti=understand | O film=movie ini=this | L2 tanpa=without@without-doing-with(tanpa) | V2 membaca=read | O2 teks_terjemahannya=subtitle+DEFINITE ?
      also:
        - L2 V2 O2 , X S V O
        - X L2 V2 O2 S V O
      not: tanpa membaca > tanpa tidak membaca @single-negative(tanpa) / tanpa dari membaca @word-not-needed(dari) / membaca tanpa @linker-first
    action-left-out.5:
      say: L2 alih-alih=instead-of@instead-with(alih-alih) | V2 menjual=sell | O2 piano=piano [ mereka=they>their ] , | S mereka=they | V menyumbangkannya=donate+it | R ke=to [ sebuah=INDEFINITE ] sekolah=school .
      also:
        - S V R L2 V2 O2
        - S , L2 V2 O2 , V R
    preferring-an-action.1:
      say: S saya=i | V lebih=more suka=like>prefer@preference-with(lebih_suka) | Vb berjalan_kaki=walk | L2 daripada=than | V2 naik=take-transport | O2 bus=bus [ yang=RELATIVE ] penuh_sesak=crowded .
      also: L2 V2 O2 , S V Vb
      not: lebih suka > suka lebih @word-before-word(lebih,suka) / sangat suka / lagi suka @preference-with(lebih_suka)
    preferring-an-action.2:
      say: S [ kamu=you ] | V lebih=more suka=like>prefer@preference-with(lebih_suka) | Vb mencincang=chop | O bawang=onion | L2 atau=or | V2 mengupas=peel | O2 kentang=potato ?
      clauses: 2=main
      also: S V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S banyak=many karyawan=employee | V lebih=more suka=like>prefer@preference-with(lebih_suka) | Vb bekerja=work | P di=at rumah=home | L2 daripada=than | V2 pulang_pergi=commute [ ke=to kantor=office ] | T2 setiap=every hari=day .
      also:
        - S V Vb P L2 T2 V2
        - L2 (V2 T2) , S V Vb P
      not: daripada > kepada / sebagai / bahwa @than-with(daripada)
    preferring-an-action.4:
      say: X@comment-first lebih=more baik=good:baik>prefer@preference-with(lebih_baik) | S kami=we:kami+EXCLUSIVE | V kehilangan=lose | O uang=money | L2 daripada=than | V2 menipu=deceive | O2 klien=client [ kami=we:kami+EXCLUSIVE>our ] .
      also:
        - S X V O L2 V2 O2
        - L2 V2 O2 , (X S) V O
    preferring-an-action.5:
      say: S Sara=sara | V lebih=more suka=like>prefer@preference-with(lebih_suka) | Vb memecahkan=solve | O masalah=problem | L2 daripada=than | V2 mengeluhkannya=complain:mengeluhkan+it .
      also: L2 V2 , S V Vb O
      not: daripada mengeluhkannya > mengeluhkannya daripada @linker-first / ke mengeluhkannya / sebagai mengeluhkannya @than-with(daripada)
    story.1:
      say: S sebuah=INDEFINITE rumah_sakit=hospital bergengsi=prestigious di=in Kanada=canada | V menawari=offer:menawari | R Sara=sara | O pekerjaan=job bergaji_tinggi=well-paid | M sebagai=as direkturnya=director+its .
    story.2:
      say: L2 alih-alih=instead-of | V2 merayakannya=celebrate+it , | S dia=she | V menyapu=sweep | O teras=terrace | L3 tanpa=without | V3 mengucapkan=say:mengucapkan | O3 sepatah=one+CLASSIFIER kata=word pun=even:pun .
    story.3:
      say: X terus_terang=frankly , | S aku=i:aku+FAMILIAR | V lebih_suka=prefer | Vb mengobati=treat-medically | O pasien=patient | L2 daripada=than | V2 duduk=sit | P2 dalam=in:dalam rapat=meeting | T2 seharian=all+day .
    story.4:
      say: L kalau_begitu=then:kalau_begitu , | S kita=we:kita+INCLUSIVE | V tetap=remain tinggal=stay saja=SOFTENER | P di=in kota=town | P2 tempat=where-link | S2 kamu=you | V2 merasa=feel>be | C2 bahagia=happy:bahagia .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | C lega=relieved , | L2 dan=and | S2 Omar=omar | V2 mengaku=confess | L3 bahwa=that-clause | S3 dia=he | X3 toh=anyway | V3 sudah=already menghilangkan=lose:menghilangkan | O3 paspor=passport mereka=they>their .
      clauses: 2=main 3=O2
  questions:
    - Mengapa Sara tidak menginginkan pekerjaan itu? | Dia lebih suka mengobati pasien. | Gajinya rendah. | Kanada terlalu dingin.
    - Apa yang diakui Omar? | Dia menghilangkan paspor mereka. | Dia sudah membeli tiket. | Dia takut naik pesawat.

in-a-meeting:
  title: Dalam rapat
  patterns:
    said-or-believed:
      name: Menyampaikan kabar atau anggapan
      shape:
        - kabarnya S C
        - S diperkirakan V
        - S dikabarkan V
      notes: hearsay-with(kabarnya) hearsay-with(diperkirakan) passive-with(di-)
      forms:
        - memperkirakan → diperkirakan
        - menduga → diduga
    recommending-and-insisting:
      name: Menyarankan dan mendesak
      shape:
        - S menyarankan agar S V
        - S menuntut agar S V
      notes: ask-someone-with(agar) content-after-verb
  sentences:
    said-or-believed.1:
      say: X kabarnya=news+DEFINITE>say@hearsay-with(kabarnya) | S direktur=director [ yang=RELATIVE ] baru=new [ itu=that>DEFINITE ] | C sangat=very banyak_menuntut=demanding .
      also:
        - S X C
        - S C , X
      not: kabarnya > kabar / berkata / berkabar @hearsay-with(kabarnya)
    said-or-believed.2:
      say: S laba=profit kita=we:kita+INCLUSIVE>our | V diperkirakan=expect+PASSIVE@hearsay-with(diperkirakan) | Vb [ akan=FUTURE ] naik=rise | M [ secara=ADVERBIAL ] signifikan=significantly | T tahun=year depan=next .
      also:
        - (S V T) Vb M
        - (S V) Vb (M T)
        - laba kita diperkirakan akan secara signifikan naik tahun depan.
      not: diperkirakan > memperkirakan / mengira @form-needed(PASSIVE) / adalah diperkirakan @word-not-needed(adalah)
    said-or-believed.3:
      say: S kebakaran=fire-blaze [ itu=that>DEFINITE ] | V diduga=suspect+PASSIVE>believe@hearsay-with(diduga) | Vb disebabkan=cause+PASSIVE | E [ oleh=by ] kabel=cable [ yang=RELATIVE ] rusak=faulty .
      also:
        - V S Vb E
        - diduga kebakaran disebabkan oleh kabel yang rusak itu.
    said-or-believed.4:
      say: S kedua=both:kedua>two perusahaan=corporation [ itu=that>DEFINITE ] | V dikabarkan=report-verb+PASSIVE@hearsay-with(dikabarkan) | Vb [ sedang=PROGRESSIVE ] merencanakan=plan-verb:merencanakan | O merger=merger .
      also: V S Vb O
      not: dikabarkan > kabar @form-needed(PASSIVE) / adalah dikabarkan @word-not-needed(adalah) / dikabarkan untuk @word-not-needed(untuk)
    said-or-believed.5:
      say: S proyek=project [ itu=that>DEFINITE ] | V diperkirakan=estimate+PASSIVE@hearsay-with(diperkirakan) | Vb [ akan=FUTURE ] memakan_waktu=take-time | T@duration-after-verb satu=one dekade=decade .
      also: V S Vb T
    recommending-and-insisting.1:
      say: S saya=i | V menyarankan=recommend | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 Ibu=mother>you | V2 membuat=make | O2 cadangan=backup data=data .
      clauses: 2=O
      also:
        - saya menyarankan Ibu agar membuat cadangan data.
        - saya menyarankan agar membuat cadangan data Ibu.
        - saya menyarankan agar Ibu membuat data cadangan.
      not: agar > yang / sehingga @ask-someone-with(agar) / agar ke @word-not-needed(ke)
    recommending-and-insisting.2:
      say: S Bu_Novak=ms-novak | V menuntut=demand>insist | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 setiap=every karyawan=employee | C2 tepat_waktu=punctual .
      clauses: 2=O
      also: S V S2 L2 C2
    recommending-and-insisting.3:
      say: S saya=i | V mengusulkan=suggest | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 kita=we:kita+INCLUSIVE | V2 menunda=postpone | O2 kampanye=campaign iklan=advertising | T2 sampai=until musim_semi=spring .
      clauses: 2=O
      not: agar kita > yang kita / sehingga kita @ask-someone-with(agar) / agar kami @inclusive-we(kita,kami)
      also:
        - S V L2 V2 O2 T2 ~S2
        - S V S2 L2 V2 O2 T2
    recommending-and-insisting.4:
      say: S [ para=PLURAL ] pekerja=worker | V menuntut=demand | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 perusahaan=company | V2 menaikkan=raise | O2 upah=wage [ mereka=they>their ] .
      clauses: 2=O
      also: S V S2 L2 V2 O2
      not: agar perusahaan menaikkan > yang perusahaan menaikkan @ask-someone-with(agar) / agar perusahaan naik @transitive-pair(naik,menaikkan) / agar perusahaan adalah menaikkan @word-not-needed(adalah)
    recommending-and-insisting.5:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you | V menyarankan=recommend | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 saya=i | V2 mencari=look-for | O2 pemasok=supplier lain=other ?
      clauses: 2=O
      also: X S V S2 L2 V2 O2
    story.1:
      say: S klien=client baru=new itu=that>DEFINITE , | X@aside-after-phrase seorang=INDEFINITE bankir=banker kaya=wealthy , | Xb kabarnya=news+DEFINITE>say | V benci=hate | Vb menunggu=wait .
    story.2:
      say: S saya=i | V minta=ask-request>insist dengan_sangat=very>insist | L2 agar=so-that:agar>that-clause | S2 Anda=you:Anda+POLITE | V2 sudah=already ada=be:ada | P2 di_sini=here | T2 besok=tomorrow | T2b tepat=precisely pukul=oclock sembilan=nine .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V datang=come>arrive | T terlambat=late-adv dua_puluh=twenty menit=minute | L2 dan=and | M2 dengan_gugup=nervously | V2 masuk=enter | P2 ke=to ruang_rapat=conference-room yang=RELATIVE kosong=empty .
      clauses: 2=main
    story.4:
      say: X apakah=QUESTION | S kita=we:kita+INCLUSIVE | V kehilangan=lose | O klien=client itu=that>DEFINITE | M gara-gara=because-of:gara-gara saya=i ?
    story.5:
      say: S dia=he | V diperkirakan=expect+PASSIVE datang=come | T pukul=oclock sepuluh=ten , | L2 tetapi=but | S2 saya=i | V2 bilang=say:bilang | O2 pukul=oclock sembilan=nine | L3 karena=because | S3 saya=i | V3 kenal=know-person>know | M3 betul=well:betul | O3 Anda=you:Anda+POLITE .
      clauses: 2=main 3=under-2
  questions:
    - Berapa lama Mia terlambat? | Dua puluh menit. | Lima menit. | Satu jam.
    - Mengapa klien itu tidak ada di sana? | Rapatnya belum dimulai. | Dia sudah pergi. | Dia ketinggalan kereta.

two-sides:
  title: Dua sisi
  patterns:
    contrasting-facts:
      name: Mempertentangkan dua fakta
      shape: S V O , sedangkan S V O
      notes: whereas-with(sedangkan) linker-between-clauses
    despite-obstacles:
      name: Menyatakan apa yang tetap berlaku meski ada hambatan
      shape:
        - meskipun S C , S tetap V
        - S akan tetap V sekalipun S V
      notes: despite-with(meskipun) even-if-with(sekalipun) still-with(tetap)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | C [ seorang=INDEFINITE ] optimis=optimist , | L2 sedangkan=whereas@whereas-with(sedangkan) | S2 istrinya=wife+his | C2 [ seorang=INDEFINITE ] pesimis=pessimist .
      clauses: 2=main
      also: S2 C2 , L2 S C
      not: sedangkan istrinya > istrinya sedangkan @linker-between-clauses / sambil istrinya @word-for-this-sense(sedangkan,sambil) / melainkan istrinya @word-for-this-sense(sedangkan,melainkan)
    contrasting-facts.2:
      say: S saya=i | V suka=like | O arsitektur=architecture kontemporer=contemporary , | L2 sedangkan=whereas@whereas-with(sedangkan) | S2 kakak=older-brother:kakak saya=i>my | V2 lebih_suka=prefer | O2 kastel=castle abad_pertengahan=medieval .
      clauses: 2=main
      also:
        - S2 V2 O2 , L2 S V O
        - saya lebih suka arsitektur kontemporer, sedangkan kakak saya suka kastel abad pertengahan.
    contrasting-facts.3:
      say: S [ jumlah=amount ] penduduk=population perkotaan=urban | V bertambah=grow , | L2 sedangkan=whereas@whereas-with(sedangkan) | S2 [ jumlah=amount ] penduduk=population pedesaan=rural | V2 menyusut=shrink .
      clauses: 2=main
      also: S2 V2 , L2 S V
      not: sedangkan > sambil @word-for-this-sense(sedangkan,sambil) / melainkan @word-for-this-sense(sedangkan,melainkan) / sedangkan bahwa @word-not-needed(bahwa)
    contrasting-facts.4:
      say: S kamu=you | V punya=have | O gaji=salary tetap=fixed , | L2 sedangkan=whereas@whereas-with(sedangkan) | S2 penghasilanku=income+my | V2 berubah-ubah=change-intransitive@doubling | T2 setiap=every bulan=month .
      clauses: 2=main
      also:
        - S V O , L2 (T2 S2) V2
        - S2 (V2 T2) , L2 S V O
        - gaji kamu tetap, sedangkan penghasilanku berubah-ubah setiap bulan.
    contrasting-facts.5:
      say: S burung_hantu=owl | T biasanya=usually | V berburu=hunt | Tb [ pada=at:pada ] malam_hari=night , | L2 sedangkan=whereas@whereas-with(sedangkan) | S2 elang=eagle | V2 berburu=hunt | T2 [ pada=in:pada ] siang_hari=daytime .
      clauses: 2=main
      also:
        - T S V Tb , L2 S2 V2 T2
        - elang berburu pada siang hari, sedangkan burung hantu biasanya berburu pada malam hari.
        - (S T) V Tb , L2 S2 T2 ~V2
        - elang biasanya berburu pada siang hari, sedangkan burung hantu berburu pada malam hari.
      not: sedangkan elang > elang sedangkan @linker-between-clauses / sambil elang @word-for-this-sense(sedangkan,sambil) / daripada elang @whereas-with(sedangkan)
    despite-obstacles.1:
      say: L2 meskipun=despite@despite-with(meskipun) | S2 hujan=rain | C2 deras=heavy-intense , | S dia=she | V [ berhasil=manage ] menyelesaikan=finish | O maraton=marathon pertamanya=first+her .
      also:
        - S V O L2 S2 C2
        - S , L2 S2 C2 , V O
      not: meskipun hujan deras > hujan deras meskipun @linker-first / meskipun dari hujan deras @word-not-needed(dari) / maupun hujan deras @word-for-this-sense(meskipun,maupun)
    despite-obstacles.2:
      say: S saya=i | V [ akan=FUTURE ] terus=continue | Vb menulis=write | L2 sekalipun=even-if@even-if-with(sekalipun) | S2 tak_seorang_pun=nobody | V2 menerbitkan=publish | O2 novel=novel saya=i>my .
      also:
        - L2 S2 V2 O2 , S V Vb
        - saya akan menulis terus sekalipun tak seorang pun menerbitkan novel saya.
        - sekalipun tak seorang pun menerbitkan novel saya, saya akan menulis terus.
      not: sekalipun > sekali @word-for-this-sense(sekalipun,sekali) / sekaligus @word-for-this-sense(sekalipun,sekaligus) / sekalipun bahwa @word-not-needed(bahwa)
    despite-obstacles.3:
      say: L2 meskipun=despite@despite-with(meskipun) | S2 uang_pensiunnya=pension+his | C2 pas-pasan=modest-small , | S dia=he | T selalu=always | V membantu=help | O tetangganya=neighbor+his | M dengan_murah_hati=generously .
      also:
        - L2 S2 C2 , S (T M) V O
        - S (T V O M / T M V O / M T V O) L2 S2 C2
        - L2 S2 C2 , M S T V O
        - S , L2 S2 C2 , T V O M
    despite-obstacles.4:
      say: S kalian=you-plural | V harus=must mematuhi=obey | O peraturan=rule | L2 sekalipun=even-if@even-if-with(sekalipun) | V2 tampak=seem:tampak | C2 konyol=absurd .
      also:
        - L2 V2 C2 , S V O
        - sekalipun peraturan tampak konyol, kalian harus mematuhi.
    despite-obstacles.5:
      say: L2 meskipun=despite@despite-with(meskipun) | V2 ada=exist | S2 beberapa=several kendala=setback , | S kami=we:kami+EXCLUSIVE | C tetap=remain>still@still-with(tetap) optimistis=optimistic | M dengan=with>about hasilnya=outcome+DEFINITE .
      also:
        - S C M L2 V2 S2
        - S , L2 V2 S2 , C M
      not: meskipun ada > meskipun dari @word-needed(ada) / meskipun adalah @word-for-this-sense(ada,adalah) / maupun ada @word-for-this-sense(meskipun,maupun)
    story.1:
      say: S Nina=nina | V ingin=want:ingin | Vb mengamati=watch:mengamati | O bintang=star , | L2 sedangkan=whereas | S2 Leo=leo | V2 ingin=want:ingin | V2b tetap=remain>stay | P2 di_samping=next-to perapian=fireplace .
      clauses: 2=main
    story.2:
      say: S aku=i:aku+FAMILIAR | V akan=FUTURE naik=rise>go+up | P ke=to bukit=hill | L2 sekalipun=even-if | V2 harus=must pergi=go | M2 sendirian=alone .
    story.3:
      say: L2 meskipun=despite | S2 anginnya=wind+DEFINITE | C2 sedingin_es=icy , | S Leo=leo | V membawakan=carry:membawakan | O teleskop=telescope Nina=nina>her | L3 sambil=while:sambil>and | M3 terus-menerus=constantly | V3 menggerutu=grumble .
    story.4:
      say: P di=at puncak=top , | S dia=he | V melihat=look | M melalui=through teleskop=telescope | L2 dan=and | V2 terkesiap=gasp | M2 karena=because-of takjub=amazement .
      clauses: 2=main
    story.5:
      say: T dua=two jam=hour kemudian=later , | S Nina=nina | V ingin=want:ingin sekali=very:sekali>desperately | Vb pulang=return:pulang>go+home , | L2 sedangkan=whereas | S2 Leo=leo | V2 menolak=refuse | V2b beranjak=leave:beranjak .
      clauses: 2=main
  questions:
    - Apa yang dilakukan Leo dalam perjalanan ke puncak? | Membawakan teleskop. | Menyanyikan lagu. | Memotret.
    - Siapa yang akhirnya ingin pulang? | Nina. | Leo. | Keduanya.
