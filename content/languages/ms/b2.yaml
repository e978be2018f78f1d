imagining:
  title: Berangan-angan
  patterns:
    unreal-condition:
      name: Membayangkan keadaan yang berbeza
      shape:
        - seandainya S V , S akan V
        - kalau S V , tentu S V
      notes: unreal-condition-with(seandainya) unreal-result-with(akan)
    making-wishes:
      name: Menyatakan harapan
      shape:
        - alangkah baiknya jika S V
        - kalaulah S V
        - S berharap S V
      notes: wish-with(alangkah_baiknya) wish-with(kalaulah)
  sentences:
    unreal-condition.1:
      say: L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 [ saya=i ] | V2 ada=have:ada | O2 lebih=more [ banyak=much ] masa=time , | S saya=i | V akan=CONDITIONAL belajar=learn | O bahasa=language lain=other .
      also:
        - S V O L2 S2 V2 O2
        - seandainya saya ada masa lebih banyak, saya akan belajar bahasa lain.
        - saya akan belajar bahasa lain seandainya saya ada masa lebih banyak.
      not: seandainya > andaian / sama_ada / bahawa @unreal-condition-with(seandainya)
    unreal-condition.2:
      say: S awak=you | V [ akan=CONDITIONAL ] buat=do:buat | O apa=what | L2 kalau=if:kalau@unreal-condition-with(kalau) | S2 awak=you | C2 [ seorang=INDEFINITE+CLASSIFIER ] jutawan=millionaire ?
      also:
        - L2 S2 C2 , (S-V O)
        - O S V L2 S2 C2
        - apa akan awak buat kalau awak seorang jutawan?
        - kalau awak seorang jutawan, apa akan awak buat?
    unreal-condition.3:
      say: L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 gaji=salary [ kami=our ] | C2 lebih=more tinggi=high , | S kami=we | V akan=CONDITIONAL membeli=buy | O pangsapuri=apartment [ yang=LINKER ] lebih=more besar=big .
      also: S V O L2 S2 C2
      not: seandainya > andaian / sama_ada / bahawa @unreal-condition-with(seandainya)
    unreal-condition.4:
      say: S penunggang_basikal=cyclist | V akan=CONDITIONAL@unreal-result-with(akan) [ berasa=feel ] | C lebih=more selamat=safe | L2 jika=if | S2 pencahayaan=lighting [ di=at ] terowong=tunnel ini=this | C2 lebih=more baik=good .
      also: L2 S2 C2 , S V C
      not: akan berasa > berasa akan @marker-before-verb(akan) / akan untuk berasa @word-not-needed(untuk) / akan ialah berasa @word-not-needed(ialah)
    unreal-condition.5:
      say: L2 seandainya=if:seandainya@unreal-condition-with(seandainya) | S2 lebah=bee | V2 pupus=disappear:pupus , | S banyak=many spesies=species tumbuhan=plant | V tidak=not akan=CONDITIONAL bertahan=survive .
      also: S V L2 S2 V2
    making-wishes.1:
      say: X alangkah_baiknya=wish:alangkah_baiknya@wish-with(alangkah_baiknya) | L2 [ jika=if ] | S2 saya=i | C2 lebih=more bertenaga=energetic:bertenaga>have+energy | T2 [ pada=in:pada ] waktu_pagi=morning .
      also: X L2 T2 S2 C2
      not: alangkah_baiknya > bagaimana baiknya / berapa baiknya / baiknya alangkah @fixed-expression(alangkah_baiknya)
    making-wishes.2:
      say: X kalaulah=wish:kalaulah@wish-with(kalaulah) | S rakan_sebilik=roommate saya=my | V tidak=not berdengkur=snore | M begitu=so-degree kuat=loudly:kuat .
      also: kalaulah rakan sebilik saya tidak begitu kuat berdengkur.
      not: kalaulah > ialah / adalah / kehendak @wish-with(kalaulah)
    making-wishes.3:
      say: S Sara=sara | V berharap=wish@wish-with(berharap) | L2 [ agar=so-that:agar ] | S2 jadualnya=schedule+her di=at hospital=hospital | C2 lebih=more fleksibel=flexible .
      clauses: 2=O
      also: Sara berharap agar jadualnya lebih fleksibel di hospital.
      not: agar > ke / oleh / apa @verb-takes-preposition(berharap,agar)
    making-wishes.4:
      say: X alangkah_baiknya=wish:alangkah_baiknya@wish-with(alangkah_baiknya) | L2 jika=if | S2 awak=you | V2 dapat=can:dapat melihat=see | O2 pelangi=rainbow ini=this | M2 bersama=with:bersama kami=we .
      also:
        - L2 S2 V2 O2 M2 , X
        - alangkah baiknya jika awak dapat bersama kami melihat pelangi ini.
    making-wishes.5:
      say: V pernahkah=ever+QUESTION | S puan=you:puan+POLITE | Vb teringin=wish:teringin@wish-with(teringin) | Vc [ untuk=LINKER ] tinggal=live | P di=at pinggir_bandar=suburb [ yang=LINKER ] tenang=quiet ?
    story.1:
      say: M dalam=in keadaan=state letih=tired dan=and muram=gloomy , | S Tom=tom | V mengupas=peel | O kentang=potato | P di=at dapurnya=kitchen+his yang=LINKER panas=hot .
    story.2:
      say: X kalaulah=wish:kalaulah | S saya=i | V ada=have:ada | O kapal_layar=yacht , bukannya=instead-of restoran=restaurant .
    story.3:
      say: L2 kalau=if:kalau | S2 awak=you | V2 ada=have:ada | O2 kapal_layar=yacht , | S awak=you | V akan=CONDITIONAL buat=do:buat | O apa=what | T sepanjang=throughout>all hari=day ?
    story.4:
      say: S saya=i | V akan=CONDITIONAL belayar=sail | P ke=to sebuah=INDEFINITE+CLASSIFIER pulau=island | L2 dan=and | V2 memasak=cook | O2 stew=stew ikan=fish | R2 untuk=for orang_kampung=villager .
      clauses: 2=main
    story.5:
      say: X tahniah=congratulations , | S awak=you | T baru_sahaja=just | V membuka=open | O sebuah=INDEFINITE+CLASSIFIER lagi=again>other restoran=restaurant !
  questions:
    - Apakah yang dilakukan oleh Tom sambil berangan-angan? | Mengupas kentang. | Mencuci pinggan. | Membakar roti.
    - Apakah yang akan dilakukan oleh Tom di pulau itu? | Memasak untuk orang lain. | Tidur di pantai. | Membina rumah.

regrets:
  title: Penyesalan
  patterns:
    unreal-past:
      name: Membayangkan masa lalu yang berbeza
      shape:
        - kalaulah S V , tentu S V
      notes: unreal-past-with(kalaulah) unreal-result-with(tentu) time-from-context
    past-mistakes:
      name: Apa yang sepatutnya dilakukan
      shape:
        - S sepatutnya V O
        - S tidak sepatutnya V O
      notes: should-have-with(sepatutnya)
  sentences:
    unreal-past.1:
      say: L2 kalaulah=if:kalaulah@unreal-past-with(kalaulah) | S2 [ saya=i ] | V2 bertolak=leave | T2 lebih=more awal=early , | X [ tentu=CONDITIONAL ] | S saya=i | V sempat_menaiki=catch-transport | O kereta_api=train [ itu=DEFINITE ] .
      also:
        - L2 S2 V2 T2 , S X V O
        - (X S) V O L2 S2 V2 T2
        - L2 S2 T2 V2 , (X S) V O
      not: kalaulah > sama_ada / bahawa / adalah @unreal-past-with(kalaulah)
    unreal-past.2:
      say: L2 kalau=if:kalau | S2 awak=you | V2 mengikut=follow | O2 resipi=recipe [ itu=DEFINITE ] , | X [ tentu=CONDITIONAL@unreal-result-with(tentu) ] | S lempeng=pancake [ itu=DEFINITE ] | V tidak=not hangus=burn-intransitive .
      also:
        - L2 S2 V2 O2 , S X V
        - (X S) V L2 S2 V2 O2
      not: tentu > tertentu / menentukan / ketentuan @unreal-result-with(tentu)
    unreal-past.3:
      say: S kita=we:kita | X tentu=CONDITIONAL@unreal-result-with(tentu) | V [ sudah=already ] tiba=arrive | T lebih=more awal=early>soon | L2 kalau=if:kalau | S2 [ kita=we:kita ] | V2 memilih=choose | O2 laluan=route lain=other .
      also:
        - X S V T L2 S2 V2 O2
        - L2 S2 V2 O2 , (S X) V T
        - sudah tentu kita tiba lebih awal kalau kita memilih laluan lain.
        - kita sudah tentu tiba lebih awal kalau kita memilih laluan lain.
        - kalau kita memilih laluan lain, sudah tentu kita tiba lebih awal.
        - kalau kita memilih laluan lain, kita sudah tentu tiba lebih awal.
    unreal-past.4:
      say: L2 seandainya=if:seandainya@unreal-past-with(seandainya) | S2 helikopter=helicopter [ itu=DEFINITE ] | V2 tidak=not datang=come , | X tentu=CONDITIONAL | S [ para=PLURAL ] kelasi=sailor [ itu=DEFINITE ] | V [ sudah=already ] lemas=drown .
      also:
        - L2 S2 V2 , S X V
        - (X S) V L2 S2 V2
        - seandainya helikopter itu tidak datang, sudah tentu para kelasi itu lemas.
        - seandainya helikopter itu tidak datang, para kelasi itu sudah tentu lemas.
        - para kelasi itu sudah tentu lemas seandainya helikopter itu tidak datang.
        - sudah tentu para kelasi itu lemas seandainya helikopter itu tidak datang.
      not: seandainya > andaian / sama_ada / bahawa @unreal-past-with(seandainya)
    unreal-past.5:
      say: X [ adakah=QUESTION ] | S dia=she | V akan=CONDITIONAL meletakkan_jawatan=resign | L2 seandainya=if:seandainya@unreal-past-with(seandainya) | S2 majikannya=employer+her | V2 membayarnya=pay+she | M2 lebih=more ?
      also: L2 S2 V2 M2 , X S V
    past-mistakes.1:
      say: S saya=i | X sepatutnya=should:sepatutnya@should-have-with(sepatutnya) | V membaca=read | O kontrak=contract [ itu=DEFINITE ] | M [ dengan=with ] lebih=more teliti=carefully:teliti .
      also:
        - (X S) V (O M)
        - saya sepatutnya lebih teliti membaca kontrak itu.
        - sepatutnya saya lebih teliti membaca kontrak itu.
      not: sepatutnya > berpatutan / kepatutan @should-have-with(sepatutnya) / sepatutnya mempunyai @word-not-needed(mempunyai)
    past-mistakes.2:
      say: S encik=you:encik+POLITE | X sepatutnya=should:sepatutnya@should-have-with(sepatutnya) | V meminta_nasihat=consult | O doktor=doctor | L2 sebelum=before | V2 makan=eat>take-medicine | O2 ubat=medication ini=this .
      also:
        - X S V O L2 V2 O2
        - L2 V2 O2 , (X S) V O
      not: sepatutnya > berpatutan / kepatutan @should-have-with(sepatutnya) / sepatutnya mempunyai @word-not-needed(mempunyai)
    past-mistakes.3:
      say: S kita=we:kita | X tidak=not | Xb@adverb-before-verb sepatutnya=should:sepatutnya@should-have-with(sepatutnya) | V membelanjakan=spend | O semua=all wang_simpanan=savings [ kita=our:kita ] | M untuk=for perabot=furniture .
      also:
        - (S Xb) X V O M
        - X Xb S V O M
    past-mistakes.4:
      say: S pengeluar=manufacturer | X sepatutnya=should:sepatutnya@should-have-with(sepatutnya) | V memberi_amaran=warn | R kepada=to:kepada pelanggan=customer | M tentang=about kabel=cable [ yang=LINKER ] rosak=faulty .
      also: (X S) V (R M)
      not: sepatutnya > berpatutan / kepatutan @should-have-with(sepatutnya) / sepatutnya untuk @word-not-needed(untuk)
    past-mistakes.5:
      say: X [ adakah=QUESTION ] | S saya=i | Xb sepatutnya=should:sepatutnya@should-have-with(sepatutnya) | V menjawab=respond | O kritikannya=criticism+her | M [ dengan=with ] lebih=more tenang=calmly:tenang ?
      also:
        - X Xb S V O M
        - adakah saya sepatutnya lebih tenang menjawab kritikannya?
        - adakah sepatutnya saya lebih tenang menjawab kritikannya?
    story.1:
      say: S Encik_Silva=mr-silva | V pulang=return:pulang | M daripada=from:daripada perjalanan=trip yang=LINKER panjang=long | L2 dan=and | V2 mendapati=find:mendapati | O2 tamannya=garden+his | C2 penuh=full dengan=with rumpai=weed .
      clauses: 2=main
    story.2:
      say: X maafkan_saya=sorry:maafkan_saya , | S saya=i | V tidak=not sepatutnya=should:sepatutnya mengabaikan=neglect | O taman=garden encik=your:encik .
    story.3:
      say: T kemudian=then | S mereka=they | V menemui=discover | O sebiji=INDEFINITE+CLASSIFIER labu=pumpkin gergasi=enormous | P di_belakang=behind:di_belakang pagar_hidup=hedge .
    story.4:
      say: L2 kalau=if:kalau | S2 saya=i | V2 ada=be:ada | P2 di_sini=here , | X tentu=CONDITIONAL | S saya=i | V sudah=already membuang=remove | O pokok=plant:pokok ini=this | M bersama=together rumpai=weed .
    story.5:
      say: S labu=pumpkin itu=DEFINITE | V memenangi=win | O hadiah=prize , | L2 dan=and | T2 kini=now:kini | S2 Omar=omar | M2 dengan_bangga=proudly | V2 menggelar=call-name | O2 dirinya=self | C2 tukang_kebun=gardener .
      clauses: 2=main
  questions:
    - Di manakah labu itu tumbuh? | Di belakang pagar hidup. | Di sebelah pintu pagar. | Di bawah bangku.
    - Mengapakah pokok labu itu terus hidup? | Omar mengabaikan taman. | Omar menyiramnya setiap hari. | Encik Silva menutupnya.

getting-things-done:
  title: Menyelesaikan urusan
  patterns:
    having-things-done:
      name: Meminta orang lain membuat sesuatu kerja
      shape:
        - S menghantar O untuk V
        - S mengupah orang V O
      notes: have-done-with(mengupah) have-done-with(menghantar)
    making-and-letting:
      name: Menyuruh atau membenarkan seseorang
      shape:
        - S memaksa O V
        - S membenarkan O V
      notes: causative-with(memaksa) causative-with(membuat) permission-with(membenarkan)
  sentences:
    having-things-done.1:
      say: S saya=i | V menghantar=send@have-done-with(menghantar) | O komputer_riba=laptop [ saya=my ] | Vb untuk=for dibaiki=repair+PASSIVE | P di=at kedai=store dekat=near pasar=market .
      also: S V O P Vb
      not: dibaiki > membaiki / berbaik @form-needed(PASSIVE) / ialah dibaiki @word-not-needed(ialah)
    having-things-done.2:
      say: S kami=we | V [ akan=FUTURE ] mengupah=hire:mengupah@have-done-with(mengupah) | O orang=person | Vb [ untuk=for ] mengecat=paint | Ob siling=ceiling dapur=kitchen | T minggu=week depan=next .
      also: (T S) V O Vb Ob
      not: mengecat > dicat / tercat / bercat @actor-voice
    having-things-done.3:
      say: P di_manakah=where+QUESTION | S saya=i | V boleh=can | Vb menghantar=send@have-done-with(menghantar) | O diploma=diploma [ saya=my ] | Vc untuk=for diterjemahkan=translate+PASSIVE | M ke_dalam=into bahasa_Inggeris=english ?
      also: P V S Vb O Vc M
    having-things-done.4:
      say: S encik=you:encik+POLITE | V patut=should mengupah=hire:mengupah@have-done-with(mengupah) | O orang=person | Vb [ untuk=for ] membersihkan=clean-verb | Ob cerobong=chimney | T sebelum=before musim_sejuk=winter .
      also:
        - T , S V O Vb Ob
        - S T V O Vb Ob
      not: membersihkan > dibersihkan / bersih / kebersihan @actor-voice
    having-things-done.5:
      say: S Puan_Novak=ms-novak | V menghantar=send@have-done-with(menghantar) | O risalah=brochure baharu=new | Vb untuk=for dicetak=print+PASSIVE | M bagi=for:bagi persidangan=conference [ itu=DEFINITE ] .
      also:
        - M , S V O Vb
        - S V O M Vb
        - Puan Novak menghantar risalah baharu itu untuk dicetak bagi persidangan.
        - Puan Novak menghantar risalah baharu untuk persidangan itu bagi dicetak.
    making-and-letting.1:
      say: S pelanggan=client [ itu=DEFINITE ] | V memaksa=CAUSATIVE@causative-with(memaksa) | O kami=we | Vb mengubah=change | Ob reka_bentuk=design [ itu=DEFINITE ] | T tiga=three kali=time-occasion .
      also:
        - (S T) V O Vb Ob
        - S V O T Vb Ob
      not: memaksa > terpaksa / paksaan @causative-with(memaksa) / memaksa kepada @verb-takes-direct-object(memaksa)
    making-and-letting.2:
      say: S tuan_rumah=landlady [ saya=my ] | V membenarkan=let@permission-with(membenarkan) | O saya=i | Vb menyimpan=keep-store | Ob basikal=bicycle [ saya=my ] | P di=at bilik_bawah_tanah=cellar .
      not: membenarkan > benar / kebenaran @permission-with(membenarkan) / membenarkan ke @verb-takes-direct-object(membenarkan)
    making-and-letting.3:
      say: S melodi=melody ini=this | T sentiasa=always | V membuat=make@causative-with(membuat) | O saya=i | Vb teringat=remember:teringat>think | Ob [ akan=about:akan ] isteri=wife [ saya=my ] .
      also: S V O T Vb Ob
      not: membuat > melakukan @word-for-this-sense(membuat,melakukan) / berbuat @causative-with(membuat) / membuat kepada @verb-takes-direct-object(membuat)
    making-and-letting.4:
      say: X [ tolong=please ] | V jangan=not:jangan+IMPERATIVE biarkan=let:membiarkan@permission-with(biarkan) | O anjing=dog awak=your | Vb mengunyah=chew | Ob permaidani=rug [ itu=DEFINITE ] .
    making-and-letting.5:
      say: S Sara=sara dan=and Omar=omar | V membenarkan=let@permission-with(membenarkan) | O anak_perempuan=daughter mereka=their | Vb menghias=decorate | Ob kek=cake | T semalam=yesterday .
      also:
        - (T S) V O Vb Ob
        - Omar dan Sara membenarkan anak perempuan mereka menghias kek semalam.
        - semalam Omar dan Sara membenarkan anak perempuan mereka menghias kek.
        - Omar dan Sara semalam membenarkan anak perempuan mereka menghias kek.
    story.1:
      say: S Omar=omar | V menghantar=send | O satu-satunya=only-adj sut=suit miliknya=his:miliknya | Vb untuk=for dicuci=wash+PASSIVE>clean-verb | T sebelum=before konsert=concert sekolah=school .
    story.2:
      say: L2 sebelum=before | V2 bertolak=leave , | S dia=he | V membenarkan=let | O anak_perempuannya=daughter+his | Vb makan=eat | Ob ceri=cherry | P di_atas=on:di_atas ribanya=lap+his .
    story.3:
      say: S kotoran=stain merah=red | V muncul=appear | P pada=on:pada jaketnya=jacket+his , | L2 lalu=and:lalu | S2 Sara=sara | V2 menyuruhnya=tell-instruct+he | V2b berdiri=stand | M2 diam=still-motionless .
      clauses: 2=main
    story.4:
      say: M dengan_tenang=calmly , | S Sara=sara>she | V menyematkan=pin-verb | O sekuntum=INDEFINITE+CLASSIFIER tulip=tulip | P di_atas=over kotoran=stain itu=DEFINITE .
    story.5:
      say: P di=at konsert=concert itu=DEFINITE , | S rakan_sekerjanya=colleague+his | V berkata=say | L2 bahawa=that-clause | S2 dia=he | T2 tidak_pernah=never | V2 kelihatan=look-seem | C2 begitu=so-degree segak=elegant .
      clauses: 2=O
  questions:
    - Apakah punca kotoran itu? | Ceri. | Sup tomato. | Cat merah.
    - Bagaimanakah Sara menyelesaikan masalah itu? | Dia menutup kotoran itu. | Dia membasuh jaket itu. | Dia meminjam sut.

cause-and-effect:
  title: Sebab dan akibat
  patterns:
    degree-and-result:
      name: Menyatakan kuatnya kesan
      shape:
        - S begitu C sehingga S V
      notes: degree-result-with(sehingga)
    growing-together:
      name: Dua perkara yang berubah serentak
      shape:
        - semakin C S , semakin C S
        - semakin M S V , semakin M S V
      notes: the-more-with(semakin,semakin) comparison-first
  sentences:
    degree-and-result.1:
      say: S sup=soup [ itu=DEFINITE ] | C begitu=so-degree masin=salty | L2 sehingga=until>that-clause@degree-result-with(sehingga) | S2 tiada_sesiapa=nobody [ yang=LINKER ] | V2 dapat=can:dapat memakannya=eat:memakan+it .
      also: C S L2 S2 V2
      not: sehingga > bahawa / daripada / kepada @degree-result-with(sehingga)
    degree-and-result.2:
      say: S kabus=fog | C begitu=so-degree tebal=dense | L2 sehingga=until>that-clause@degree-result-with(sehingga) | S2 kami=we | V2 tidak=not dapat=can:dapat melihat=see | O2 jambatan=bridge .
      also: C S L2 S2 V2 O2
      not: sehingga > bahawa / daripada / untuk @degree-result-with(sehingga)
    degree-and-result.3:
      say: S dia=she | V bercakap=speak | M [ dengan=with ] begitu=so-degree yakin=confidently:yakin | L2 sehingga=until>that-clause@degree-result-with(sehingga) | S2 [ para=PLURAL ] pelabur=investor | V2 mempercayai=believe:mempercayai | O2 setiap=every perkataannya=word+her .
      also:
        - dia begitu yakin bercakap sehingga para pelabur mempercayai setiap perkataannya.
        - begitu yakin dia bercakap sehingga para pelabur mempercayai setiap perkataannya.
      not: sehingga > bahawa / daripada / oleh @degree-result-with(sehingga)
    degree-and-result.4:
      say: S hari=day itu=that | C begitu=so-degree>such meletihkan=exhausting | L2 sehingga=until>that-clause@degree-result-with(sehingga) | S2 saya=i | V2 tertidur=fall-asleep | T2 semasa=during makan_malam=dinner .
      also: (S C) L2 (S2-V2 T2)
    degree-and-result.5:
      say: S calon=candidate | C begitu=so-degree ramai=many:ramai | L2 sehingga=until>that-clause@degree-result-with(sehingga) | S2 temu_duga=job-interview | V2 berlangsung=last-verb | T2 sepanjang=throughout>all minggu=week .
      also: C S L2 S2 V2 T2
    growing-together.1:
      say: M2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) [ banyak=much ] | S2 [ saya=i ] | V2 berlatih=practice-verb , | M@comparison-first semakin=more:semakin yakin=confidently:yakin | S saya=i | V bercakap=speak .
      also:
        - M2 S2 V2 , S M V
        - semakin saya banyak berlatih, semakin yakin saya bercakap.
        - semakin banyak saya berlatih, semakin saya yakin bercakap.
        - M2 S2 V2 , S V M
      not: semakin yakin > paling yakin / terlalu yakin @fixed-pair(semakin,semakin) / yakin semakin @word-before-word(semakin,yakin)
    growing-together.2:
      say: C2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) besar=big | S2 pinjaman=loan , | C@comparison-first semakin=more:semakin tinggi=high | S bayaran=payment bulanannya=monthly+its .
      also:
        - C2 S2 , S C
        - semakin tinggi pinjaman, semakin besar bayaran bulanannya.
      not: semakin tinggi > paling tinggi / sangat tinggi @fixed-pair(semakin,semakin) / tinggi semakin @word-before-word(semakin,tinggi)
    growing-together.3:
      say: M2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) [ kerap=often:kerap ] | S2 encik=you:encik+POLITE | V2 menggosok=rub | O2 mata=eye , | C@comparison-first semakin=more:semakin gatal=itch [ jadinya=become:jadi+it ] .
      also:
        - semakin kerap menggosok mata, semakin gatal jadinya.
        - semakin kerap encik menggosok mata, jadinya semakin gatal.
        - semakin kerap encik menggosok, semakin gatal mata jadinya.
    growing-together.4:
      say: M2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) kurang=less | S2 kita=we:kita | V2 menggunakan=use | O2 plastik=plastic , | M@comparison-first semakin=more:semakin kurang=less | S kita=we:kita | V merosakkan=harm-verb | O alam_sekitar=environment .
      also:
        - M2 S2 V2 O2 , S M V O
        - semakin kita kurang menggunakan plastik, semakin kurang kita merosakkan alam sekitar.
    growing-together.5:
      say: T2@comparison-first semakin=more:semakin@the-more-with(semakin,semakin) lama=long-time | S2 kemarau=drought | V2 [ berlangsung=last-verb ] , | C@comparison-first semakin=more:semakin mahal=expensive | S [ harga=price ] gandum=wheat .
      also:
        - T2 S2 V2 , S C
        - S2 V2 T2 , (S C)
      not: semakin mahal > paling mahal / termahal @fixed-pair(semakin,semakin) / mahal semakin @word-before-word(semakin,mahal)
    story.1:
      say: S kucing=cat Encik_Silva=mr-silva | V memanjat=climb | O pokok_pain=pine-tree | M begitu=so-degree tinggi=high-adv | L2 sehingga=until>that-clause | S2 tiada_sesiapa=nobody | V2 dapat=can:dapat mencapainya=reach:mencapai+it .
    story.2:
      say: M2@comparison-first semakin=more:semakin kuat=loudly:kuat | S2 jiran-jiran=neighbor+PLURAL | V2 menjerit=shout , | M@comparison-first semakin=more:semakin jauh=far | S ia=it | V merangkak=crawl | P di_sepanjang=along:di_sepanjang dahan=branch .
    story.3:
      say: S Leo=leo | V memanjat=climb | O pokok=tree itu=DEFINITE , | L2 tetapi=but | V2 menjadi=become | C2 begitu=so-degree takut=scared | L3 sehingga=until>that-clause | V3 tidak=not dapat=can:dapat bergerak=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kucing=cat itu=DEFINITE | V menguap=yawn , | V2 melangkahi=step-verb:melangkahi+over | O2 Leo=leo>he | L3 lalu=and:lalu | V3 turun=descend | M3 untuk=for makan_malam=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S Encik_Silva=mr-silva | V membawa=bring | O tangga=ladder | L2 dan=and | V2 berjanji=promise | V2b tidak=not akan=FUTURE memberitahu=tell | R2 mana-mana=any:mana-mana wartawan=journalist .
      clauses: 2=main
  questions:
    - Mengapakah Leo berhenti bergerak? | Dia takut. | Dia cedera. | Kotnya tersangkut.
    - Siapakah yang memerlukan tangga akhirnya? | Leo. | Kucing itu. | Anak jiran.

in-what-order:
  title: Mengikut urutan
  patterns:
    earlier-past:
      name: Apa yang berlaku lebih awal
      shape:
        - ketika S V , S sudah V
      notes: earlier-past-with(sudah) earlier-past-with(telah)
    time-limits:
      name: Menyatakan bila sesuatu bermula atau berakhir
      shape:
        - sebaik sahaja S V , S V
        - S V sehingga S V
      notes: as-soon-as-with(sebaik_sahaja) until-with(sehingga)
  sentences:
    earlier-past.1:
      say: L2 ketika=when-link:ketika | S2 saya=i | V2 sampai=reach , | S kedutaan=embassy [ itu=DEFINITE ] | X sudah=already@earlier-past-with(sudah) | V ditutup=close+PASSIVE .
      also: S X V L2 S2 V2
      not: sudah > mempunyai / sesudah / kesudahan @earlier-past-with(sudah)
    earlier-past.2:
      say: S Mia=mia | V sedar=realize | L2 [ bahawa=that-clause ] | S2 dia=she | V2 [ telah=PAST_PERFECT@earlier-past-with(telah) ] salah_faham=misunderstand | O2 [ akan=about:akan ] soalan=question pelanggan=client [ itu=DEFINITE ] .
      clauses: 2=O
    earlier-past.3:
      say: L2 ketika=when-link:ketika | S2 tukang_paip=plumber | V2 tiba=arrive , | S kami=we | X sudah=already@earlier-past-with(sudah) | V membaiki=fix | O kebocoran=leak-noun [ itu=DEFINITE ] .
      also:
        - S X V O L2 S2 V2
        - ketika tukang paip itu tiba, kami sudah membaiki kebocoran.
        - kami sudah membaiki kebocoran ketika tukang paip itu tiba.
      not: sudah membaiki > membaiki sudah @marker-before-verb(sudah) / mempunyai membaiki / sesudah membaiki @earlier-past-with(sudah)
    earlier-past.4:
      say: V pernahkah=ever+QUESTION@experience-with(pernah) | S awak=you | Vb menggunakan=use | O mikroskop=microscope | L2 sebelum=before | S2 [ awak=you ] | V2 mula=start belajar=study | O2 biologi=biology ?
      also: L2 S2 V2 O2 , V S Vb O
    earlier-past.5:
      say: S [ para=PLURAL ] penumpang=passenger | C berang=furious | L2 kerana=because | S2 barang-barang=belongings mereka=their | V2 [ telah=PAST_PERFECT@earlier-past-with(telah) ] lenyap=vanish .
      also: L2 S2 V2 , S C
      not: telah lenyap > lenyap telah @marker-before-verb(telah) / mempunyai lenyap / setelah lenyap @earlier-past-with(telah)
    time-limits.1:
      say: S saya=i | V [ akan=FUTURE ] menelefon=call | O awak=you | L2 sebaik_sahaja=as-soon-as@as-soon-as-with(sebaik_sahaja) | S2 seminar=seminar | V2 tamat=end-verb .
      also: L2 S2 V2 , S V O
      not: sebaik_sahaja > baik sahaja / sebaik hanya / terbaik sahaja @fixed-expression(sebaik_sahaja)
    time-limits.2:
      say: V kacau=stir+IMPERATIVE | O adunan=mixture | M perlahan-lahan=gently | L2 sehingga=until@until-with(sehingga) | V2 [ menjadi=become ] | C2 licin=smooth .
      also:
        - (V M) O L2 V2 C2
        - kacau perlahan-lahan sehingga adunan menjadi licin.
        - perlahan-lahan kacau sehingga adunan menjadi licin.
      not: sehingga > kepada / terhingga / ke @until-with(sehingga)
    time-limits.3:
      say: L2 sebaik_sahaja=as-soon-as@as-soon-as-with(sebaik_sahaja) | S2 konduktor=conductor | V2 muncul=appear , | S penonton=audience | V mula=begin | Vb bertepuk_tangan=clap .
      also: S V Vb L2 S2 V2
    time-limits.4:
      say: S kami=we | V tidak=not boleh=can memulakan=start:memulakan | O projek=project | L2 sehingga=until@until-with(sehingga) | S2 [ kami=we ] | V2 menerima=receive | O2 bayaran=payment .
      also: L2 S2 V2 O2 , S V O
    time-limits.5:
      say: S pejalan_kaki=pedestrian | V menunggu=wait | M dengan_sabar=patiently | L2 sehingga=until@until-with(sehingga) | S2 lampu_isyarat=traffic-light | V2 [ bertukar=become:bertukar ] | C2 hijau=green .
      also: (S M) V L2 S2 V2 C2
      not: sehingga > kepada / terhingga / ke @until-with(sehingga)
    story.1:
      say: S Nina=nina | V menulis=write>work | O tesisnya=thesis+her | L2 sehingga=until | S2 komputer_ribanya=laptop+her | M2 tiba-tiba=suddenly | V2 rosak=break-down | T2 pada=at:pada waktu_subuh=dawn .
    story.2:
      say: S dia=she | T tidak_pernah=never | V membuat=make | O sandaran=backup , | L2 jadi=so | S2 dia=she | V2 menelefon=call | O2 Tom=tom | M2 sambil=while:sambil menangis=cry>tear .
      clauses: 2=main
    story.3:
      say: L2 sebaik_sahaja=as-soon-as | V2 mendengar=hear | O2 berita=news itu=DEFINITE , | S Tom=tom>he | V membawakannya=bring:membawakan+she | O salinan=copy bercetak=print:bercetak .
    story.4:
      say: S Nina=nina>she | V terlupa=forget:terlupa | L2 bahawa=that-clause | S2 dia=she | V2 telah=PAST_PERFECT menghantar=send | O2 draf=draft | R2 kepada=to:kepada Tom=tom>he | T2 pada=on:pada hari_Ahad=sunday .
      clauses: 2=O
    story.5:
      say: S saya=i | V tidak=not faham=understand | O apa-apa=anything>nothing , | L2 tetapi=but | S2 saya=i | V2 menunjukkannya=show+it | R2 kepada=to:kepada setiap=every pelanggan=customer | M2 dengan_bangga=proudly !
      clauses: 2=main
  questions:
    - Nina terlupa tentang apa? | Tom mempunyai drafnya. | Kata laluannya. | Tarikh peperiksaannya.
    - Apakah yang dilakukan oleh Tom dengan tesis itu? | Menunjukkannya kepada pelanggan. | Membetulkan kesalahannya. | Menulis resipi di atasnya.

making-a-case:
  title: Berhujah
  patterns:
    adding-a-point:
      name: Menambah hujah yang lebih kuat
      shape:
        - S bukan sahaja C , malah C
        - S bukan sahaja V O , tetapi juga V O
      notes: not-only-with(bukan_sahaja,malah)
    one-or-none:
      name: Salah satu atau tiada satu pun
      shape:
        - sama ada … atau …
        - tidak … mahupun …
      notes: either-or-with(sama_ada) neither-nor-with(mahupun)
  sentences:
    adding-a-point.1:
      say: S pangsapuri=apartment ini=this | C bukan=not:bukan sahaja=only:sahaja nyaman=cozy , | Cb malah=but:malah+also@not-only-with(bukan_sahaja,malah) mampu_milik=affordable .
      also:
        - pangsapuri ini bukan sahaja mampu milik, malah nyaman.
        - bukan sahaja pangsapuri ini nyaman, malah mampu milik.
        - bukan sahaja nyaman, pangsapuri ini malah mampu milik.
        - bukan sahaja nyaman, malah pangsapuri ini mampu milik.
      not: malah > atau / kecuali / daripada @fixed-pair(bukan_sahaja,malah)
    adding-a-point.2:
      say: S tenaga=energy suria=solar | C bukan_sahaja=not:bukan+only:sahaja lebih=more bersih=clean , | Cb malah=but:malah+also@not-only-with(bukan_sahaja,malah) lebih=more murah=cheap | M daripada=than arang_batu=coal .
      also:
        - S C M , Cb
        - tenaga suria bukan sahaja lebih murah, malah lebih bersih daripada arang batu.
        - tenaga suria bukan sahaja lebih murah daripada arang batu, malah lebih bersih.
        - bukan sahaja tenaga suria lebih bersih, malah lebih murah daripada arang batu.
      not: malah > atau / kecuali / bahawa @fixed-pair(bukan_sahaja,malah)
    adding-a-point.3:
      say: S cik=you:cik+POLITE | X@particle-before-focus(bukan_sahaja) bukan_sahaja=not:bukan+only:sahaja | V mengenal_pasti=identify | O masalah=problem [ itu=DEFINITE ] , | L2 malah=but:malah@not-only-with(bukan_sahaja,malah) [ turut=also:turut ] | V2 menemui=find | O2 penyelesaiannya=solution+its .
      clauses: 2=main
      also: X S V O , L2 V2 O2
    adding-a-point.4:
      say: S vaksin=vaccine | X@particle-before-focus(bukan_sahaja) bukan_sahaja=not:bukan+only:sahaja@not-only-with(bukan_sahaja,tetapi_juga) | V melindungi=protect | O anak-anak=child:anak+PLURAL kita=our:kita , | Ob tetapi=but [ juga=also ] seluruh=whole masyarakat=community .
      also:
        - S V X O , Ob
        - vaksin bukan sahaja melindungi anak-anak kita, tetapi seluruh masyarakat juga.
        - vaksin melindungi bukan sahaja anak-anak kita, tetapi seluruh masyarakat juga.
    adding-a-point.5:
      say: S dia=she | C bukan_sahaja=not:bukan+only:sahaja@not-only-with(bukan_sahaja,tetapi_juga) rakan_sekerja=colleague [ saya=my ] , | Cb tetapi=but [ juga=also ] kawan=friend paling=most rapat=close-adj saya=my .
      also:
        - dia bukan sahaja rakan sekerja saya, tetapi juga kawan saya paling rapat.
        - dia bukan sahaja rakan sekerja saya, tetapi kawan paling rapat saya juga.
        - bukan sahaja dia rakan sekerja saya, tetapi juga kawan paling rapat saya.
      not: tetapi > atau / kecuali / daripada @fixed-pair(bukan_sahaja,tetapi_juga)
    one-or-none.1:
      say: S kita=we:kita | V boleh=can | L [ sama_ada=either@either-or-with(sama_ada) ] | Vb menangguhkan=postpone | O persidangan=conference [ itu=DEFINITE ] | L2 atau=or | V2 mengadakannya=hold-event+it | M2 [ secara=ADVERBIAL ] dalam_talian=online .
      clauses: 2=main
      also:
        - S L V Vb O L2 V2 M2
        - L S V Vb O L2 V2 M2
      not: atau > dan / tetapi / juga @fixed-pair(sama_ada,atau)
    one-or-none.2:
      say: S saya=i | V tidak=not>neither mempunyai=have | O masa=time mahupun=nor@neither-nor-with(mahupun) tenaga=energy | M untuk=for bertengkar=argue>argument-quarrel .
      also:
        - saya tidak mempunyai tenaga mahupun masa untuk bertengkar.
        - M , S V O
        - untuk bertengkar, saya tidak mempunyai tenaga mahupun masa.
      not: mahupun > walaupun / mahu / sama_ada @neither-nor-with(mahupun)
    one-or-none.3:
      say: S puan=you:puan+POLITE | V boleh=can menyerahkan=submit | O permohonan=application [ puan=your:puan ] | M [ sama_ada=either@either-or-with(sama_ada) ] dalam_talian=online | Mb atau=or secara_bersemuka=in-person .
      also: puan boleh menyerahkan permohonan puan sama ada secara bersemuka atau dalam talian.
    one-or-none.4:
      say: S [ baik=neither:baik ] penjual=seller mahupun=nor@neither-nor-with(mahupun) pengeluar=manufacturer | V tidak=not menjawab=answer | O aduan=complaint saya=my .
      also: baik pengeluar mahupun penjual tidak menjawab aduan saya.
      not: mahupun > walaupun / tetapi / mahu @fixed-pair(baik,mahupun)
    one-or-none.5:
      say: L@linker-first [ sama_ada=either@either-or-with(sama_ada) ] | S termometer=thermometer ini=this | C rosak=faulty | L2 atau=or | S2 awak=you | C2 demam=fever panas=hot>high .
      clauses: 2=main
      also: sama ada awak demam panas atau termometer ini rosak.
    story.1:
      say: S pencuci_mulut=dessert baharu=new Tom=tom | V bukan_sahaja=not:bukan+only:sahaja mengandungi=contain | O buah_pic=peach , | Ob tetapi=but juga=also buah_zaitun=olive .
    story.2:
      say: S baik=neither:baik Mia=mia mahupun=nor Leo=leo | V tidak=not sanggup=can:sanggup makan=eat | O lebih=more daripada=than satu=one sudu=spoonful .
    story.3:
      say: X terus_terang=frankly , | S awak=you | V mesti=must mengubah=change | O resipinya=recipe+its | L2 atau=or | V2 mencari=look-for>find | O2 kawan=friend yang=LINKER lebih=more berani=brave .
      clauses: 2=main
    story.4:
      say: S Tom=tom yang=LINKER sedikit=slightly tersinggung=offended | V menambah=add | O cuka=vinegar | L2 lalu=and:lalu | V2 menghidangkan=serve | O2 pencuci_mulut=dessert itu=DEFINITE | C2 sebagai=as salad=salad .
      clauses: 2=main
    story.5:
      say: S kawan-kawannya=friend+PLURAL+his | V makan=eat | O semuanya=everything:semuanya | L2 dan=and | V2 menggelarnya=call-name+he | C2 genius=genius .
      clauses: 2=main
  questions:
    - Tom menambah apa pada hidangan itu? | Cuka. | Madu. | Krim.
    - Apakah pendapat Mia dan Leo tentang salad itu? | Mereka sangat menyukainya. | Terlalu masam. | Terlalu manis.

adding-detail:
  title: Menambah butiran
  patterns:
    owner-or-place:
      name: Menerangkan melalui milik atau tempat
      shape:
        - … yang S+nya V
        - … tempat S V
      notes: whose-with(yang) possessive-ending where-clause-with(tempat)
    extra-information:
      name: Menambah maklumat sampingan
      shape:
        - S , yang V O , V O
      notes: extra-information relative-with(yang)
  sentences:
    owner-or-place.1:
      say: S saya=i | V mempunyai=have | O [ seorang=INDEFINITE+CLASSIFIER ] rakan_sekerja=colleague | L2 yang=whose-link@whose-with(yang) | S2 anak_perempuannya=daughter+her | V2 bermain=play-music | O2 selo=cello .
      clauses: 2=in-O
      not: yang > siapa / bahawa / apa @whose-with(yang)
    owner-or-place.2:
      say: S inilah=this+EMPHASIS | C pondok=cottage | L2 tempat=where-link@where-clause-with(tempat) | S2 kami=we | V2 menghabiskan=spend-time:menghabiskan | O2 musim_panas=summer pertama=first [ kami=our ] | M2 bersama=together .
      clauses: 2=in-C
      also:
        - S C L2 S2 M2 V2 O2
        - pondok inilah tempat kami menghabiskan musim panas pertama kami bersama.
      not: tempat > manakah / bahawa / ke_mana @where-clause-with(tempat)
    owner-or-place.3:
      say: S penumpang=passenger | L2 yang=whose-link@whose-with(yang) | S2 penerbangannya=flight+their | V2 dibatalkan=cancel+PASSIVE | V [ akan=FUTURE ] menerima=receive | O pampasan=compensation .
      clauses: 2=in-S
      not: yang penerbangannya > yang penerbangan @possessive-ending / siapa penerbangannya / bahawa penerbangannya @whose-with(yang)
    owner-or-place.4:
      say: X [ adakah=QUESTION ] | S puan=you:puan+POLITE | V tahu=know | O tempat=place+where-link@where-clause-with(tempat) | S2 saya=i | V2 boleh=can menyewa=rent-verb | O2 skuter=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V menemu_ramah=interview-verb | O [ seorang=INDEFINITE+CLASSIFIER ] pengarang=author | L2 yang=whose-link@whose-with(yang) | S2 novel=novel pertamanya=first+his | V2 menjadi=become | C2 buku_terlaris=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S jiran=neighbor saya=my , | S2 [ yang=RELATIVE@extra-information | V2 merupakan=be:merupakan ] | C2 [ seorang=INDEFINITE+CLASSIFIER ] jurutera=engineer bersara=retired , | V membaiki=repair | O teleskop=telescope saya=my .
      clauses: 2=in-S
      also: jiran saya, seorang jurutera yang bersara, membaiki teleskop saya.
      not: yang > siapa / bahawa / mana @relative-with(yang)
    extra-information.2:
      say: S kilang_tepung=mill lama=old [ itu=DEFINITE ] , | S2 yang=RELATIVE@extra-information | C2 kosong=empty | T2 [ selama=for-duration ] berdekad-dekad=decade+PLURAL , | T kini=now:kini | V menjadi=become>be | C muzium=museum .
      clauses: 2=in-S
      also:
        - T S , S2 (C2 T2) , V C
        - S , S2 T2 C2 , T V C
        - kilang tepung lama yang kosong selama berdekad-dekad itu kini menjadi muzium.
        - kini kilang tepung lama yang kosong selama berdekad-dekad itu menjadi muzium.
        - kilang tepung lama yang selama berdekad-dekad kosong itu kini menjadi muzium.
      not: yang > apa / bahawa / mana @relative-with(yang)
    extra-information.3:
      say: S Puan_Novak=ms-novak , | S2 yang=RELATIVE@extra-information | T2 jarang=seldom | V2 memuji=praise | O2 [ sesiapa=anyone ] , | V menyifatkan=call-name:menyifatkan | O lakaran=sketch saya=my | C [ sebagai=as ] karya_agung=masterpiece .
      clauses: 2=in-S
      not: yang > siapa / bahawa / mana @relative-with(yang)
    extra-information.4:
      say: S kain=fabric ini=this , | S2 yang=RELATIVE@extra-information | E2 saya=i | V2 beli=buy+OBJECT_VOICE | P2 di=at India=india , | V dicelup=dye+PASSIVE | M dengan=with tangan=hand .
      clauses: 2=in-S
      also: kain yang saya beli di India ini dicelup dengan tangan.
    extra-information.5:
      say: S Leo=leo | T sering=often | V kembali=return | P ke=to Kaherah=cairo , | L2 tempat=where-link@extra-information | S2 dia=he | T2 pernah=ever>once-formerly | V2 belajar=study | O2 kewartawanan=journalism .
      clauses: 2=in-P
    story.1:
      say: S Mia=mia , | S2 yang=RELATIVE | V2 menggemari=adore | O2 buku=book lama=old , | V menemui=find | O sekeping=INDEFINITE+CLASSIFIER gambar=photo | P di_dalam=in:di_dalam sebuah=one+CLASSIFIER buku=book | Pb di=at pasar=market .
      clauses: 2=in-S
    story.2:
      say: S gambar=photo>it itu=that | V menunjukkan=show | O seorang=INDEFINITE+CLASSIFIER wanita=woman muda=young | P di=at anjung=porch rumah=house | L2 tempat=where-link | S2 Encik_Silva=mr-silva | V2 tinggal=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V membawa=bring | O gambar=photo itu=DEFINITE | R kepada=to:kepada Encik_Silva=mr-silva , | S2 yang=RELATIVE | V2 merenungnya=gaze+it | M2 tanpa_bersuara=silently>silence .
      clauses: 2=in-R
    story.4:
      say: S ini=this | C isteri=wife saya=my , | L2 yang=whose-link | S2 buku=book kegemarannya=favorite+her | E2 saya=i | V2 pinjamkan=lend+OBJECT_VOICE | R2 kepada=to:kepada seseorang=someone | T2 empat_puluh=forty tahun=year lalu=ago .
      clauses: 2=in-C
    story.5:
      say: T keesokan=next:keesokan paginya=morning , | S dia=he | V menemui=find | O buku=book itu=that | P di=at anjungnya=porch+his , | M bersama=with:bersama nota=note daripada=from:daripada Mia=mia .
  questions:
    - Apakah yang telah terjadi kepada buku itu? | Encik Silva meminjamkannya. | Isterinya menjualnya. | Pencuri mengambilnya.
    - Encik Silva menemui apa pada keesokan paginya? | Buku kegemaran isterinya. | Sekeping lagi gambar. | Sepucuk surat lama.

decisions:
  title: Keputusan
  patterns:
    action-left-out:
      name: Menggantikan atau meninggalkan perbuatan
      shape:
        - bukannya V O , S V O
        - S V O tanpa V O
      notes: instead-with(bukannya) without-doing-with(tanpa)
    preferring-an-action:
      name: Lebih menyukai sesuatu perbuatan
      shape:
        - S lebih suka V daripada V
        - S lebih rela V daripada V
      notes: preference-with(lebih_suka) than-with(daripada)
  sentences:
    action-left-out.1:
      say: S saya=i | V membaiki=repair | O komputer_riba=laptop lama=old , | L2 bukannya=instead-of@instead-with(bukannya) | V2 membeli=buy | O2 yang=NOMINALIZER baharu=new .
      also:
        - L2 V2 O2 , S V O
        - bukannya membeli komputer riba baharu, saya membaiki yang lama.
        - saya membaiki yang lama, bukannya membeli komputer riba baharu.
    action-left-out.2:
      say: S dia=he | V menandatangani=sign | O perjanjian_sewa=lease [ itu=DEFINITE ] | L2 tanpa=without@without-doing-with(tanpa) | V2 meminta_nasihat=consult | O2 peguam=lawyer .
      also:
        - L2 V2 O2 , S V O
        - S , L2 V2 O2 , V O
      not: tanpa > tanpa tidak @single-negative(tanpa) / tanpa untuk @word-not-needed(untuk) / tanpa dengan @word-not-needed(dengan)
    action-left-out.3:
      say: S kita=we:kita | V patut=should bekerjasama=cooperate , | L2 bukannya=instead-of@instead-with(bukannya) | V2 saling=each-other menyalahkan=blame .
      also: L2 V2 , S V
      not: bukannya > bukannya dari @word-not-needed(dari) / tidaknya / tempat @instead-with(bukannya)
    action-left-out.4:
      say: V bolehkah=can+QUESTION | S awak=you | Vb memahami=understand:memahami | O filem=movie ini=this | L2 tanpa=without@without-doing-with(tanpa) | V2 membaca=read | O2 sari_kata=subtitle ?
      also: L2 V2 O2 , V S Vb O
      not: tanpa > tanpa tidak @single-negative(tanpa) / tanpa untuk @word-not-needed(untuk) / tanpa bahawa @word-not-needed(bahawa)
    action-left-out.5:
      say: L2 bukannya=instead-of@instead-with(bukannya) | V2 menjual=sell | O2 piano=piano [ mereka=their ] , | S mereka=they | V [ malah=but-rather:malah ] mendermakannya=donate+it | R kepada=to:kepada [ sebuah=INDEFINITE+CLASSIFIER ] sekolah=school .
      also:
        - S L2 V2 O2 , V R
        - bukannya menjual piano mereka, malah mereka mendermakannya kepada sebuah sekolah.
        - S V R , L2 V2 O2
    preferring-an-action.1:
      say: S saya=i | V lebih_rela=prefer:lebih_rela@preference-with(lebih_rela) | Vb berjalan_kaki=walk | L2 daripada=than | V2 menaiki=take-transport | O2 bas=bus [ yang=LINKER ] sesak=crowded .
      also: L2 V2 O2 , S V Vb
      not: daripada > kepada / oleh / bahawa @than-with(daripada)
    preferring-an-action.2:
      say: S awak=you | V lebih_suka=prefer@preference-with(lebih_suka) | Vb mencincang=chop | O bawang=onion | L2 atau=or | V2@verb-after-linker mengupas=peel | O2 kentang=potato ?
      clauses: 2=main
      also: awak lebih suka mengupas kentang atau mencincang bawang?
    preferring-an-action.3:
      say: S ramai=many:ramai pekerja=employee | V lebih_suka=prefer@preference-with(lebih_suka) | Vb bekerja=work | P di=at rumah=home | L2 daripada=than | V2 berulang-alik=commute | T2 setiap=every hari=day .
      also:
        - L2 (V2 T2) , S V Vb P
        - S V Vb P L2 T2 V2
      not: daripada > kepada / ke / bahawa @than-with(daripada)
    preferring-an-action.4:
      say: S kami=we | V lebih_rela=prefer:lebih_rela@preference-with(lebih_rela) | Vb kehilangan=lose | O wang=money | L2 daripada=than | V2 menipu=deceive | O2 pelanggan=client [ kami=our ] .
      also: L2 V2 O2 , S V Vb O
    preferring-an-action.5:
      say: S Sara=sara | V lebih_suka=prefer@preference-with(lebih_suka) | Vb menyelesaikan=solve | O masalah=problem | L2 daripada=than | V2 merungut=complain:merungut | M2 [ tentangnya=about+they ] .
      also: L2 V2 M2 , S V Vb O
      not: daripada > kepada / ke / oleh @than-with(daripada)
    story.1:
      say: S sebuah=INDEFINITE+CLASSIFIER hospital=hospital berprestij=prestigious di=at Kanada=canada | V menawarkan=offer | O jawatan=job:jawatan pengarah=director yang=LINKER bergaji_lumayan=well-paid | R kepada=to:kepada Sara=sara .
    story.2:
      say: L2 bukannya=instead-of | V2 meraikannya=celebrate+it , | S dia=she | V menyapu=sweep | O teres=terrace | L3 tanpa=without | V3 berkata=say | O3 sepatah=one+word:patah pun=even .
    story.3:
      say: X terus_terang=frankly , | S saya=i | V lebih_suka=prefer | Vb merawat=treat-medically | O pesakit=patient | L2 daripada=than | V2 duduk=sit | P2 dalam=in mesyuarat=meeting | T2 sepanjang=throughout>all hari=day .
    story.4:
      say: L kalau_begitu=then:kalau_begitu , | S kita=we:kita | V tinggal=stay sahaja=only:sahaja | P di=at bandar=town | L2 tempat=where-link | S2 awak=you | V2 berasa=feel>be | C2 bahagia=happy:bahagia .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | C lega=relieved , | L2 dan=and | S2 Omar=omar | V2 mengaku=confess | L3 bahawa=that-clause | S3 dia=he | X3 memang=anyway:memang | V3 sudah=already menghilangkan=lose:menghilangkan | O3 pasport=passport mereka=their .
      clauses: 2=main 3=O2
  questions:
    - Mengapakah Sara tidak mahu jawatan itu? | Dia lebih suka merawat pesakit. | Gajinya rendah. | Kanada terlalu sejuk.
    - Apakah pengakuan Omar? | Dia menghilangkan pasport. | Dia sudah membeli tiket. | Dia takut menaiki kapal terbang.

in-a-meeting:
  title: Dalam mesyuarat
  patterns:
    said-or-believed:
      name: Apa yang dikatakan atau dipercayai
      shape:
        - S dikatakan C
        - S dijangka V
      notes: hearsay-with(dikatakan) hearsay-with(dipercayai)
    recommending-and-insisting:
      name: Mengesyorkan dan mendesak
      shape:
        - S mengesyorkan supaya S V
        - S mendesak agar S V
      notes: ask-someone-with(supaya) ask-someone-with(agar)
  sentences:
    said-or-believed.1:
      say: S pengarah=director baharu=new [ itu=DEFINITE ] | V dikatakan=say:mengatakan+PASSIVE@hearsay-with(dikatakan) | C sangat=very cerewet=demanding .
      also:
        - V S C
        - pengarah baharu itu dikatakan cerewet sangat.
      not: dikatakan > ialah berkata / perkataan @hearsay-with(dikatakan) / dikatakan untuk @word-not-needed(untuk)
    said-or-believed.2:
      say: S keuntungan=profit kita=our:kita | V dijangka=expect+PASSIVE@hearsay-with(dijangka) | Vb [ akan=FUTURE ] meningkat=rise | M dengan_ketara=significantly | T tahun=year depan=next .
      also:
        - (T S) V Vb M
        - V S Vb M T
        - T V S Vb M
        - V S T Vb M
        - S V Vb T M
      not: dijangka > menjangka / berjangka @form-needed(PASSIVE) / ialah dijangka @word-not-needed(ialah)
    said-or-believed.3:
      say: S kabel=cable [ yang=LINKER ] rosak=faulty | V dipercayai=believe:mempercayai+PASSIVE@hearsay-with(dipercayai) | Vb menyebabkan=cause | O kebakaran=fire-blaze [ itu=DEFINITE ] .
      also:
        - V S Vb O
        - kabel yang rosak itu dipercayai menyebabkan kebakaran.
        - dipercayai kabel yang rosak itu menyebabkan kebakaran.
        - dipercayai kabel rosak yang menyebabkan kebakaran itu.
      not: dipercayai > mempercayai / percaya / kepercayaan @form-needed(PASSIVE)
    said-or-believed.4:
      say: S kedua-dua=both>two syarikat_besar=corporation [ itu=DEFINITE ] | V dilaporkan=report-verb+PASSIVE@hearsay-with(dilaporkan) | Vb [ sedang=PROGRESSIVE ] merancang=plan-verb:merancang | O penggabungan=merger .
      also: V S Vb O
    said-or-believed.5:
      say: S projek=project [ itu=DEFINITE ] | V dianggarkan=estimate+PASSIVE@hearsay-with(dianggarkan) | Vb [ akan=FUTURE ] mengambil_masa=take-time | T sedekad=one+decade .
      also: V S Vb T
    recommending-and-insisting.1:
      say: S saya=i | V mengesyorkan=recommend | L2 [ supaya=so-that>that-clause@ask-someone-with(supaya) ] | S2 puan=you:puan+POLITE | V2 membuat=make | O2 sandaran=backup data=data [ puan=your:puan ] .
      clauses: 2=O
      also: S V S2 L2 V2 O2
      not: supaya > yang / oleh / apa @ask-someone-with(supaya)
    recommending-and-insisting.2:
      say: S Puan_Novak=ms-novak | V mendesak=insist | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 setiap=every pekerja=employee | V2 menepati_masa=punctual .
      clauses: 2=O
      also: S V S2 L2 V2
      not: agar > yang / oleh / atas @ask-someone-with(agar)
    recommending-and-insisting.3:
      say: S saya=i | V mencadangkan=suggest | L2 [ supaya=so-that>that-clause@ask-someone-with(supaya) ] | S2 kita=we:kita | V2 menangguhkan=postpone | O2 kempen=campaign pengiklanan=advertising | T2 sehingga=until musim_bunga=spring .
      clauses: 2=O
    recommending-and-insisting.4:
      say: S [ para=PLURAL ] pekerja=worker | V menuntut=demand | L2 [ agar=so-that:agar>that-clause@ask-someone-with(agar) ] | S2 syarikat=company | V2 menaikkan=raise | O2 upah=wage [ mereka=their ] .
      clauses: 2=O
      also: S V S2 L2 V2 O2
      not: agar > apa / oleh / ke @ask-someone-with(agar)
    recommending-and-insisting.5:
      say: X [ adakah=QUESTION ] | S puan=you:puan+POLITE | V mengesyorkan=recommend | L2 [ supaya=so-that>that-clause@ask-someone-with(supaya) ] | S2 saya=i | V2 mencari=look-for | O2 pembekal=supplier lain=other ?
      clauses: 2=O
      also: X S V S2 L2 V2 O2
    story.1:
      say: S pelanggan=client baharu=new itu=DEFINITE , seorang=INDEFINITE+CLASSIFIER pegawai_bank=banker yang=LINKER kaya=wealthy , | V dikatakan=say:mengatakan+PASSIVE | Vb benci=hate menunggu=wait .
    story.2:
      say: S saya=i | V mendesak=insist | L2 agar=so-that:agar>that-clause | S2 Mia=mia>you | V2 berada=be:berada | P2 di_sini=here | T2 tepat=precisely pukul=oclock sembilan=nine | T2b esok=tomorrow .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V tiba=arrive | T lewat=late-adv dua_puluh=twenty minit=minute | L2 dan=and | M2 dengan_gugup=nervously | V2 memasuki=enter | O2 bilik_persidangan=conference-room yang=LINKER kosong=empty .
      clauses: 2=main
    story.4:
      say: X adakah=QUESTION | S kita=we:kita | V kehilangan=lose | O pelanggan=client itu=DEFINITE | M kerana=because-of:kerana saya=i ?
    story.5:
      say: S dia=he | V dijangka=expect+PASSIVE tiba=arrive | T pukul=oclock sepuluh=ten , | L2 tetapi=but | S2 saya=i | V2 kata=say | O2 pukul=oclock sembilan=nine | L3 kerana=because | S3 saya=i | V3 kenal=know-person>know benar=really:benar>well | O3 Mia=mia>you .
      clauses: 2=main 3=under-2
  questions:
    - Berapa lamakah Mia lewat? | Dua puluh minit. | Lima minit. | Sejam.
    - Mengapakah pelanggan itu tiada di situ? | Mesyuarat bermula kemudian. | Dia sudah pulang. | Dia ketinggalan kereta api.

two-sides:
  title: Dua sisi
  patterns:
    contrasting-facts:
      name: Membezakan dua fakta
      shape:
        - S V , manakala S V
        - S V , manakala S pula V
      notes: whereas-with(manakala)
    despite-obstacles:
      name: Apa yang tetap berlaku walau ada halangan
      shape:
        - meskipun S C , S tetap V
        - S V sekalipun S V
      notes: despite-with(meskipun) even-if-with(sekalipun)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | C [ seorang=INDEFINITE+CLASSIFIER ] optimis=optimist , | L2 manakala=whereas@whereas-with(manakala) | S2 isterinya=wife+his [ pula=CONTRAST ] | C2 [ seorang=INDEFINITE+CLASSIFIER ] pesimis=pessimist .
      clauses: 2=main
      also: Omar seorang optimis, isterinya pula seorang pesimis.
      not: manakala > manakah / sambil / daripada @whereas-with(manakala)
    contrasting-facts.2:
      say: S saya=i | V suka=like | O seni_bina=architecture kontemporari=contemporary , | L2 manakala=whereas@whereas-with(manakala) | S2 abang=older-brother [ saya=my ] | V2 lebih_suka=prefer | O2 istana=castle zaman_pertengahan=medieval .
      clauses: 2=main
      also:
        - S2 V2 O2 , L2 S V O
        - saya lebih suka seni bina kontemporari, manakala abang saya suka istana zaman pertengahan.
    contrasting-facts.3:
      say: S penduduk=population bandar=urban | V [ semakin=more:semakin ] bertambah=grow , | L2 manakala=whereas@whereas-with(manakala) | S2 penduduk=population luar_bandar=rural | V2 [ semakin=more:semakin ] menyusut=shrink .
      clauses: 2=main
      also: S2 V2 , L2 S V
      not: manakala > manakah / bahawa / kepada @whereas-with(manakala)
    contrasting-facts.4:
      say: S awak=you | V ada=have:ada | O gaji=salary tetap=fixed , | L2 manakala=whereas@whereas-with(manakala) | S2 pendapatan=income saya=my | V2 berubah=change-intransitive | T2 setiap=every bulan=month .
      clauses: 2=main
      also:
        - S V O , L2 (T2 S2) V2
        - S2 V2 T2 , L2 S V O
        - gaji awak tetap, manakala pendapatan saya berubah setiap bulan.
    contrasting-facts.5:
      say: S burung_hantu=owl | T biasanya=usually | V memburu=hunt | Tb [ pada=at:pada ] waktu_malam=night , | L2 manakala=whereas@whereas-with(manakala) | S2 helang=eagle | V2 [ memburu=hunt ] | T2 [ pada=in:pada ] waktu_siang=daytime .
      clauses: 2=main
      also:
        - T S V Tb , L2 S2 V2 T2
        - helang memburu pada waktu siang, manakala burung hantu biasanya memburu pada waktu malam.
      not: manakala > manakah / sambil / daripada @whereas-with(manakala)
    despite-obstacles.1:
      say: M meskipun=despite@despite-with(meskipun) hujan=rain lebat=heavy-intense , | S dia=she | V [ tetap=nevertheless:tetap ] menamatkan=finish:menamatkan | O maraton=marathon pertamanya=first+her .
      also:
        - S V O M
        - S , M , V O
      not: meskipun > mahupun / ataupun @despite-with(meskipun) / meskipun dari @word-not-needed(dari)
    despite-obstacles.2:
      say: S saya=i | V [ akan=FUTURE ] terus=continue menulis=write | L2 sekalipun=even-if@even-if-with(sekalipun) | S2 tiada_sesiapa=nobody [ yang=LINKER ] | V2 menerbitkan=publish | O2 novel=novel saya=my .
      also: L2 S2 V2 O2 , S V
      not: sekalipun > sekali / mahupun / sekalian @even-if-with(sekalipun)
    despite-obstacles.3:
      say: L2 meskipun=despite@despite-with(meskipun) | S2 pencennya=pension+his | C2 kecil=modest-small , | S dia=he | T sentiasa=always | V membantu=help | O jirannya=neighbor+his | M dengan_murah_hati=generously .
      also:
        - S T (V-O M) L2 S2 C2
        - L2 (S2 C2) , S T (V-O M)
    despite-obstacles.4:
      say: S kalian=you-plural | V mesti=must mematuhi=obey | O peraturan=rule | L2 sekalipun=even-if@even-if-with(sekalipun) | S2 [ ia=it>they ] | V2 kelihatan=seem | C2 tidak_masuk_akal=absurd .
      also: L2 S2 V2 C2 , S V O
      not: sekalipun > sekali / mahupun / ataupun @even-if-with(sekalipun)
    despite-obstacles.5:
      say: L2 meskipun=despite@despite-with(meskipun) | V2 ada=exist | S2 beberapa=several halangan=setback , | S kami=we | X masih=still | C optimistik=optimistic | M tentang=about hasilnya=outcome+DEFINITE .
      also: S X C M L2 V2 S2
    story.1:
      say: S Nina=nina | V mahu=want melihat=see>watch | O bintang=star , | L2 manakala=whereas | S2 Leo=leo | V2 mahu=want duduk=sit>stay | P2 di_sebelah=next-to pendiangan=fireplace .
      clauses: 2=main
    story.2:
      say: S saya=i | V akan=FUTURE mendaki=climb:mendaki>go | O bukit=hill itu=DEFINITE | L2 sekalipun=even-if | V2 terpaksa=must:terpaksa pergi=go | M2 seorang_diri=alone .
    story.3:
      say: L2 meskipun=despite | S2 angin=wind | C2 sejuk_membeku=icy , | S Leo=leo | V mengangkat=carry | O teleskop=telescope Nina=nina>her | L3 sambil=while:sambil>and | V3 merungut=grumble | M3 tanpa_henti=constantly .
    story.4:
      say: P di=at puncak=top , | S dia=he | V melihat=look:melihat | M melalui=through teleskop=telescope | L2 lalu=and:lalu | V2 tercengang=gasp | M2 kerana=because kagum=amazement:kagum .
      clauses: 2=main
    story.5:
      say: T dua=two jam=hour kemudian=later , | S Nina=nina | V benar-benar=desperately mahu=want | Vb pulang=return:pulang>go+home , | L2 manakala=whereas | S2 Leo=leo | V2 enggan=refuse beredar=leave:beredar .
      clauses: 2=main
  questions:
    - Apakah yang dilakukan oleh Leo semasa mendaki? | Mengangkat teleskop. | Menyanyi. | Mengambil gambar.
    - Siapakah yang mahu pulang akhirnya? | Nina. | Leo. | Kedua-duanya.
