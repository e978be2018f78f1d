first-sentences:
  title: Ayat pertama
  patterns:
    who-does-what:
      name: Siapa membuat apa
      shape:
        - S V O
      notes: subject-first object-after-verb time-from-context
    who-someone-is:
      name: Memperkenalkan seseorang
      shape:
        - S C
        - S ialah C
      notes: no-verb-be be-for-identity(ialah)
  sentences:
    who-does-what.1:
      say: S Mia=mia | V minum=drink | O teh=tea .
      not: Mia minum teh > Mia teh minum / teh minum Mia @object-after-verb / minum Mia teh @subject-first
    who-does-what.2:
      say: S saya=i | V bercakap=speak | O bahasa=language Inggeris=english:Inggeris .
      not: bercakap bahasa Inggeris > bercakap Inggeris bahasa @adjective-after-noun / bahasa Inggeris bercakap / bahasa bercakap Inggeris @object-after-verb
    who-does-what.3:
      say: S kita=we:kita+INCLUSIVE@inclusive-we(kita,kami) | V memerlukan=need | O teksi=taxi .
      not: kita memerlukan teksi > kami memerlukan teksi @inclusive-we(kita,kami) / kita teksi memerlukan @object-after-verb / memerlukan kita teksi @subject-first
    who-does-what.4:
      say: S Omar=omar | V membeli=buy | O roti=bread .
    who-does-what.5:
      say: S kanak-kanak=child [ itu=DEFINITE@definite-known(itu) ] | V makan=eat | O epal=apple .
    who-someone-is.1:
      say: S Sara=sara | V [ ialah=be@be-for-identity(ialah) ] | C [ seorang=INDEFINITE+CLASSIFIER ] doktor=doctor .
      not: seorang doktor > sebuah doktor / seekor doktor @classifier-for-noun(seorang,doktor) / satu seorang doktor @word-not-needed(satu)
    who-someone-is.2:
      say: S saya=i | C [ seorang=INDEFINITE+CLASSIFIER@classifier-for-noun(seorang,pelajar) ] pelajar=student .
      notes: no-verb-be
      not: seorang > sebuah / seekor / sebiji @classifier-for-noun(seorang,pelajar)
    who-someone-is.3:
      say: S dia=he | C [ seorang=INDEFINITE+CLASSIFIER ] guru=teacher .
      notes: no-verb-be
      not: seorang > sebuah / sehelai / seekor @classifier-for-noun(seorang,guru)
    who-someone-is.4:
      say: S kita=we:kita+INCLUSIVE | C berjiran=neighbor:berjiran .
      notes: no-verb-be
      not: kita > kami @inclusive-we(kita,kami) / kita ialah / kita adalah @no-verb-be
    who-someone-is.5:
      say: S awak=you | C [ seorang=INDEFINITE+CLASSIFIER ] pelukis=artist !
      notes: no-verb-be
    story.1:
      say: S Tom=tom dan=and Mia=mia | C berjiran=neighbor:berjiran .
    story.2:
      say: S Tom=tom | V memasak=cook | O ikan=fish .
    story.3:
      say: S Mia=mia | V membuka=open | O tingkap=window .
    story.4:
      say: S seekor=INDEFINITE+CLASSIFIER kucing=cat | V mencuri=steal | O ikan=fish itu=DEFINITE !
    story.5:
      say: S Tom=tom dan=and Mia=mia | V ketawa=laugh .
    story.6:
      say: S mereka=they | V makan=eat | O roti=bread .
    story.7:
      say: T sekarang=now | S mereka=they | C berkawan=friend:berkawan .
  questions:
    - Siapakah yang membuka tingkap? | Mia. | Tom. | Kucing.
    - Tom dan Mia makan apa? | Roti. | Ikan. | Epal.

daily-life:
  title: Kehidupan harian
  patterns:
    saying-when:
      name: Menyatakan masa
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-marker(pada)
    saying-where:
      name: Menyatakan tempat
      shape:
        - S V di P
        - S ada di P
      notes: place-after-verb place-marker(di) position-noun(atas)
  sentences:
    saying-when.1:
      say: S Nina=nina | V berlari=run | T [ pada=in:pada@time-marker(pada) ] waktu=time:waktu pagi=morning .
      also: T S V
      not: pada > ke / kepada / atas @time-marker(pada)
    saying-when.2:
      say: S saya=i | V bekerja=work | T hari_ini=today .
      also: (T S) V
    saying-when.3:
      say: S bank=bank | V dibuka=open+PASSIVE | T [ pada=at:pada@time-marker(pada) ] pukul=oclock sembilan=nine .
      also: T S V
      not: pada pukul sembilan > pada sembilan pukul @word-before-word(pukul,sembilan) / di pukul sembilan / kepada pukul sembilan @time-marker(pada)
    saying-when.4:
      say: S kami=we+EXCLUSIVE | V bermain=play | O bola_sepak=soccer | T [ pada=on:pada@time-marker(pada) ] hari=day Ahad=sunday .
      also: T S V O
      not: pada hari Ahad > pada Ahad hari @word-before-word(hari,Ahad) / atas hari Ahad / kepada hari Ahad @time-marker(pada)
    saying-when.5:
      say: S dia=he | V menulis=write | T [ pada=at:pada@time-marker(pada) ] waktu=time:waktu malam=night .
      also: T S V
    saying-where.1:
      say: S Sara=sara | V bekerja=work | P di=at@place-marker(di) hospital=hospital .
      also: P , S V
      not: di hospital > hospital di @word-before-noun(di) / ke hospital / kepada hospital @place-marker(di)
    saying-where.2:
      say: S saya=i | V tinggal=live | P dekat=near [ dengan=with ] sungai=river .
    saying-where.3:
      say: S kunci=key [ itu=DEFINITE ] | V [ ada=be:ada ] | P di=at atas=on@position-noun(atas) meja=table .
      also:
        - kunci ada di atas meja itu.
        - kunci itu ada di meja.
        - kunci itu ada atas meja.
        - kunci ada atas meja itu.
      not: di atas meja > atas di meja @word-before-word(di,atas) / meja di atas @word-before-noun(atas) / kepada atas meja @place-marker(di)
    saying-where.4:
      say: S kucing=cat [ itu=DEFINITE ] | V tidur=sleep | P [ di=at ] bawah=under@position-noun(bawah) katil=bed .
      also:
        - kucing tidur di bawah katil itu.
        - P , S V
      not: di bawah katil > bawah di katil @word-before-word(di,bawah) / katil bawah di @word-before-noun(di) / kepada bawah katil @place-marker(di)
    saying-where.5:
      say: S kami=we+EXCLUSIVE | V [ ada=be:ada ] | P di=at@place-marker(di) rumah=home .
    story.1:
      say: S Omar=omar | V bekerja=work | P di=at sekolah=school .
    story.2:
      say: T hari_ini=today | S dia=he | V bangun=wake-up | Tb lewat=late-adv .
    story.3:
      say: S dia=he | V makan=eat | O sarapan=breakfast | P di=at dalam=in bas=bus .
    story.4:
      say: T pada=at:pada pukul=oclock lapan=eight | S dia=he | V berada=be:berada | P di=at bilik_darjah=classroom .
    story.5:
      say: L tetapi=but | S murid-murid=child:murid+PLURAL | V tidak=not ada=be:ada | P di_sana=there .
    story.6:
      say: S Sara=sara | V menelefon=call | T pada=at:pada pukul=oclock sembilan=nine .
    story.7:
      say: X Omar=omar , | S hari_ini=today | C hari_cuti=holiday !
  questions:
    - Di manakah Omar makan sarapan? | Di dalam bas. | Di rumah. | Di sekolah.
    - Bilakah Sara menelefon? | Pada pukul sembilan. | Pada pukul lapan. | Pada waktu malam.

yes-and-no:
  title: Ya dan tidak
  patterns:
    saying-no:
      name: Menafikan
      shape:
        - S tidak V O
        - S bukan C
      notes: negation-before-verb negation-with(tidak) negation-with(bukan)
    yes-no-questions:
      name: Soalan ya atau tidak
      shape:
        - adakah S V O ?
        - S V O ?
      notes: question-with(adakah) question-by-intonation
  sentences:
    saying-no.1:
      say: S saya=i | V tidak=not@negation-with(tidak) makan=eat | O daging=meat .
      not: tidak makan > makan tidak @negation-before-verb / jangan makan / tanpa makan @negation-with(tidak)
    saying-no.2:
      say: S Mia=mia | V tidak=not@negation-with(tidak) minum=drink | O kopi=coffee .
      not: tidak minum > minum tidak @negation-before-verb / tanpa minum / tidak ialah minum @negation-with(tidak)
    saying-no.3:
      say: X maaf=sorry , | S [ saya=i ] | V tidak=not@negation-with(tidak) faham=understand .
      also: S V , X
    saying-no.4:
      say: S kami=we+EXCLUSIVE | X bukan=not:bukan@word-for-this-sense(bukan,tidak) | C pelancong=tourist .
      not: bukan > tidak @word-for-this-sense(bukan,tidak) / jangan / tidak ialah @negation-with(bukan)
    saying-no.5:
      say: S telefon=phone [ itu=DEFINITE ] | V tidak=not@negation-with(tidak) ada=be:ada | P [ di=at ] dalam=in beg=bag .
      also:
        - telefon tidak ada di dalam beg itu.
        - telefon itu tidak di dalam beg.
    yes-no-questions.1:
      say: X [ adakah=QUESTION@question-with(adakah) ] | S puan=you:puan+POLITE@polite-you(puan) | V bercakap=speak | O bahasa_Inggeris=english ?
      not: adakah puan > adakah encik / adakah engkau @form-matches-listener / ialah puan @question-with(adakah)
    yes-no-questions.2:
      say: X [ adakah=QUESTION@question-with(adakah) ] | S awak=you | V memerlukan=need | O bantuan=help-noun ?
      also: V O ~S
      not: adakah > adalah / siapakah / ialah @question-with(adakah)
    yes-no-questions.3:
      say: X [ adakah=QUESTION@question-with(adakah) ] | S kereta_api=train | V berhenti=stop | P di_sini=here ?
      not: adakah > adalah / siapakah / ialah @question-with(adakah)
    yes-no-questions.4:
      say: X [ adakah=QUESTION@question-with(adakah) ] | S Leo=leo | V [ berada=be:berada ] | P di=at hotel=hotel ?
    yes-no-questions.5:
      say: X [ adakah=QUESTION@question-with(adakah) ] | S mereka=they | V tahu=know | O alamat=address [ itu=DEFINITE ] ?
    story.1:
      say: S kucing=cat itu=DEFINITE | V tidak=not makan=eat , | L2 lalu=and:lalu | S2 Encik_Silva=mr-silva | V2 menelefon=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: X adakah=QUESTION | S kucing=cat ini=this | V memerlukan=need | O ubat=medicine ?
    story.3:
      say: X maaf=sorry , | S saya=i | V tidak=not tahu=know .
    story.4:
      say: T pada=in:pada waktu=time:waktu petang=evening:petang , | S Sara=sara | V melihat=see | O Tom=tom dan=and kucing=cat itu=DEFINITE | P di=at taman=garden .
    story.5:
      say: X Tom=tom , | S awak=you | V memberi_makan=feed | O kucing=cat itu=DEFINITE ?
    story.6:
      say: X ya=yes , | S Mia=mia | Xb juga=also | V memberinya_makan=feed+it>feed+cat .
    story.7:
      say: X Encik_Silva=mr-silva , | S kucing=cat itu=DEFINITE | V tidak=not memerlukan=need | O doktor=doctor !
  questions:
    - Di manakah Sara melihat kucing itu? | Di taman. | Di bawah katil. | Dekat sungai.
    - Siapakah yang memberi kucing itu makan? | Tom dan Mia. | Sara dan Omar. | Leo dan Nina.

family:
  title: Keluarga
  patterns:
    having-something:
      name: Menyatakan apa yang dimiliki
      shape:
        - S ada O
        - S mempunyai O
      notes: have-with(ada) have-with(mempunyai)
    whose-it-is:
      name: Menyatakan pemilik
      shape:
        - … saya
        - … awak
        - … Sara
      notes: owner-after-thing possessive-ending
  sentences:
    having-something.1:
      say: S Tom=tom | V ada=have:ada@have-with(ada) | O [ seekor=INDEFINITE+CLASSIFIER ] anjing=dog .
      not: seekor > seorang / sebuah / sehelai @classifier-for-noun(seekor,anjing)
    having-something.2:
      say: S saya=i | V ada=have:ada@have-with(ada) | O [ seorang=INDEFINITE+CLASSIFIER ] abang=older-brother .
      not: ada seorang > berada seorang @have-with(ada) / ada seekor / ada sebuah @classifier-for-noun(seorang,abang)
    having-something.3:
      say: X [ adakah=QUESTION ] | S puan=you:puan+POLITE | V mempunyai=have@have-with(mempunyai) | O anak=child:anak ?
    having-something.4:
      say: S mereka=they | V mempunyai=have@have-with(mempunyai) | O [ seorang=INDEFINITE+CLASSIFIER ] anak_perempuan=daughter .
    having-something.5:
      say: S kami=we+EXCLUSIVE | V tidak=not ada=have:ada@have-with(ada) | O kereta=car .
      not: tidak ada > ada tidak @negation-before-verb / jangan ada @negation-with(tidak) / tidak berada @have-with(ada)
    whose-it-is.1:
      say: S ini=this | V [ ialah=be ] | C keluarga=family saya=my@owner-after-thing .
      not: keluarga saya > saya keluarga @owner-after-thing / keluarga di saya @word-not-needed(di) / keluarga yang saya @word-not-needed(yang)
    whose-it-is.2:
      say: S Omar=omar | V [ ialah=be ] | C suami=husband Sara=sara@owner-after-thing .
      also: C V S
      not: suami Sara > Sara suami @owner-after-thing / suami di Sara @word-not-needed(di) / suami yang Sara @word-not-needed(yang)
    whose-it-is.3:
      say: X [ adakah=QUESTION ] | S ini=this | C payung=umbrella awak=your@owner-after-thing ?
      also: X C S
      not: payung awak > awak payung @owner-after-thing / payung yang awak @word-not-needed(yang) / payung di awak @word-not-needed(di)
    whose-it-is.4:
      say: S ibunya=mother+her@possessive-ending | V [ ialah=be ] | C [ seorang=INDEFINITE+CLASSIFIER ] jururawat=nurse .
    whose-it-is.5:
      say: S ibu_bapa=parent kami=our@owner-after-thing | V mempunyai=have | O [ sebuah=INDEFINITE+CLASSIFIER ] ladang=farm .
    story.1:
      say: S Mia=mia | V menemui=find | O sekeping=INDEFINITE+CLASSIFIER gambar=photo | P di=at dalam=in buku=book Encik_Silva=mr-silva .
    story.2:
      say: P dalam=in gambar=photo itu=DEFINITE , | S seorang=INDEFINITE+CLASSIFIER lelaki=man muda=young | V duduk=sit>be | Pb di=at atas=on motosikal=motorcycle .
    story.3:
      say: X adakah=QUESTION | S ini=this | C anak_lelaki=son encik=your:encik+POLITE ?
    story.4:
      say: X bukan=no:bukan , | S itu=that | C saya=i !
    story.5:
      say: S motosikal=motorcycle itu=DEFINITE | V ada=be:ada | P di=at garaj=garage saya=my , | L2 dan=and | S2 saya=i | V2 ada=have:ada | O2 kuncinya=key+its .
      clauses: 2=main
    story.6:
      say: S Mia=mia>you | V ada=have:ada | O masa=time | T hari_ini=today ?
    story.7:
      say: T pada=in:pada waktu=time:waktu petang=afternoon , | S jiran-jiran=neighbor+PLURAL | V melihat=see | O Mia=mia dan=and Encik_Silva=mr-silva | P di=at atas=on motosikal=motorcycle itu=DEFINITE !
  questions:
    - Di manakah Mia menemui gambar itu? | Di dalam buku. | Di dalam beg. | Di garaj.
    - Siapakah lelaki dalam gambar itu? | Encik Silva. | Anak Encik Silva. | Suami Sara.

at-home:
  title: Di rumah
  patterns:
    describing-things:
      name: Menerangkan sifat sesuatu
      shape:
        - S itu C
        - S sangat C
      notes: no-verb-be complement-after-subject
    what-is-there:
      name: Menyatakan apa yang ada di suatu tempat
      shape:
        - ada S di P
        - tiada S di P
      notes: existence-with(ada) existing-thing-after-verb absence-with(tiada)
  sentences:
    describing-things.1:
      say: S dapur=kitchen itu=DEFINITE@definite-known(itu) | C kecil=small .
      notes: no-verb-be
      not: kecil > ialah kecil / berada kecil / merupakan kecil @no-verb-be
    describing-things.2:
      say: S air=water itu=DEFINITE@definite-known(itu) | C sejuk=cold .
      notes: no-verb-be
      not: sejuk > ialah sejuk / berada sejuk / mempunyai sejuk @no-verb-be
    describing-things.3:
      say: S rumah=house encik=your:encik+POLITE | C cantik=beautiful !
      also: C S
    describing-things.4:
      say: X [ adakah=QUESTION ] | S tuala=towel [ itu=DEFINITE ] | C bersih=clean ?
    describing-things.5:
      say: S saya=i | C sangat=very letih=tired .
      also:
        - saya letih sangat.
        - C S
        - letih sangat saya.
      not: sangat > ialah sangat / berada sangat @no-verb-be / ramai @word-for-this-sense(sangat,ramai)
    what-is-there.1:
      say: V ada=exist@existence-with(ada) | S@existing-thing-after-verb [ sebatang=INDEFINITE+CLASSIFIER ] pokok=tree | P di=at taman=garden .
      also: P V S
      not: ada > ialah / adalah / mempunyai @existence-with(ada)
    what-is-there.2:
      say: V ada=exist@existence-with(ada) | S@existing-thing-after-verb cawan=cup | P di=at atas=on rak=shelf .
      also:
        - P V S
        - ada cawan atas rak.
        - atas rak ada cawan.
        - ada cawan di rak.
        - di rak ada cawan.
      not: ada > ialah / adalah / mempunyai @existence-with(ada)
    what-is-there.3:
      say: V ada=exist@existence-with(ada) | S@existing-thing-after-verb pancuran=shower | P di=at bilik_mandi=bathroom ?
      also: P V S
    what-is-there.4:
      say: V tiada=none+exist@absence-with(tiada) | S@existing-thing-after-verb susu=milk | P di=at dalam=in peti_sejuk=fridge .
      also:
        - P V S
        - S V P
        - tiada susu di peti sejuk.
        - di peti sejuk tiada susu.
        - tiada susu dalam peti sejuk.
        - dalam peti sejuk tiada susu.
        - susu tiada dalam peti sejuk.
      not: tiada > tidak / jangan / tidak ialah @absence-with(tiada)
    what-is-there.5:
      say: V ada=exist@existence-with(ada) | S@existing-thing-after-verb tikus=mouse | P di=at dalam=in bilik=room saya=my !
      also:
        - P V S
        - ada tikus di bilik saya!
        - di bilik saya ada tikus!
        - ada tikus dalam bilik saya!
        - dalam bilik saya ada tikus!
    story.1:
      say: S pangsapuri=apartment Mia=mia | C bagus=nice , | L2 tetapi=but | V2 tiada=none+exist | S2 kerusi=chair .
      clauses: 2=main
    story.2:
      say: S hari_ini=today | C hari_jadinya=birthday+her , | L2 dan=and | S2 dia=she | C2 seorang_diri=alone .
      clauses: 2=main
    story.3:
      say: T pada=in:pada waktu=time:waktu malam=evening , | S dia=she | V terdengar=hear:terdengar | O suatu=INDEFINITE bunyi=noise .
    story.4:
      say: V ada=exist | S orang=people | P di=at pintu=door !
    story.5:
      say: S mereka=they | V ialah=be | C jiran-jirannya=neighbor+PLURAL+her .
    story.6:
      say: S Tom=tom | V membawa=bring | O kek=cake , | L2 dan=and | S2 semua_orang=everyone | V2 membawa=bring | O2 kerusi=chair .
      clauses: 2=main
    story.7:
      say: T sekarang=now | S pangsapuri=apartment itu=DEFINITE | C penuh=full , | L2 dan=and | S2 Mia=mia | C2 gembira=happy .
      clauses: 2=main
  questions:
    - Siapakah yang ada di pintu? | Jiran-jiran Mia. | Ibu bapa Mia. | Abang Mia.
    - Semua orang membawa apa? | Kerusi. | Cawan. | Buku.

food:
  title: Makanan
  patterns:
    liking-things:
      name: Menyatakan kesukaan
      shape:
        - S suka O
        - S tidak suka O
      notes: like-with(suka)
    wanting-and-ordering:
      name: Menyatakan kemahuan dan memesan
      shape:
        - S mahu O
        - tolong beri R O
      notes: want-with(mahu) request-with(tolong)
  sentences:
    liking-things.1:
      say: S saya=i | V suka=like@like-with(suka) | O coklat=chocolate .
      not: saya suka coklat > saya suka di coklat @word-not-needed(di) / saya coklat suka @object-after-verb / saya ialah suka coklat @word-not-needed(ialah)
    liking-things.2:
      say: X [ adakah=QUESTION ] | S awak=you | V suka=like@like-with(suka) | O keju=cheese ?
    liking-things.3:
      say: S anak_perempuan=daughter saya=my | V tidak=not suka=like@like-with(suka) | O sayur=vegetable .
      not: tidak suka > suka tidak @negation-before-verb / jangan suka / tanpa suka @negation-with(tidak)
    liking-things.4:
      say: S kami=we+EXCLUSIVE | V suka=like@like-with(suka) | O restoran=restaurant ini=this .
      not: suka restoran ini > suka ini restoran @word-after-noun(ini) / restoran ini suka @object-after-verb / ialah suka restoran ini @word-not-needed(ialah)
    liking-things.5:
      say: S kanak-kanak=child [ itu=DEFINITE ] | V [ sangat=very ] suka=like>love | O aiskrim=ice-cream .
      also:
        - kanak-kanak itu suka sangat aiskrim.
        - kanak-kanak sangat suka aiskrim itu.
    wanting-and-ordering.1:
      say: S saya=i | V mahu=want@want-with(mahu) | O sandwic=sandwich .
      not: mahu sandwic > sandwic mahu @object-after-verb / mahu untuk sandwic @verb-takes-direct-object(mahu) / ialah mahu sandwic @word-not-needed(ialah)
    wanting-and-ordering.2:
      say: X [ adakah=QUESTION ] | S [ puan=you:puan+POLITE ] | V mahu=want@want-with(mahu) | O gula=sugar ?
    wanting-and-ordering.3:
      say: S dia=she | V tidak=not mahu=want@want-with(mahu) | O nasi=rice .
      not: tidak mahu > mahu tidak @negation-before-verb / jangan mahu / tanpa mahu @negation-with(tidak)
    wanting-and-ordering.4:
      say: X [ tolong=please@request-with(tolong) ] | V beri=give+IMPERATIVE>want | R saya=i | O salad=salad .
      also: V R O , X
      not: beri saya > memberi saya / diberi saya @command-form / beri di saya @word-not-needed(di)
    wanting-and-ordering.5:
      say: X [ tolong=please@request-with(tolong) ] | V beri=give+IMPERATIVE>want | R kami=we+EXCLUSIVE | O jus=juice .
      also: V R O , X
    story.1:
      say: S Sara=sara | C lapar=hungry | L2 dan=and | V2 mahu=want | O2 sup=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V memasak=cook , | L2 tetapi=but | S2 supnya=soup+his | C2 sangat=very masin=salty .
      clauses: 2=main
    story.3:
      say: S awak=you | V suka=like | O sup=soup saya=my ?
    story.4:
      say: S saya=i | V suka=like | O mangkuknya=bowl+its .
    story.5:
      say: S Omar=omar | V merasa=taste-verb | O sup=soup itu=DEFINITE | L2 lalu=and:lalu | V2 menelefon=call | O2 restoran=restaurant .
      clauses: 2=main
    story.6:
      say: S kami=we+EXCLUSIVE | V mahu=want memesan=order | O piza=pizza .
    story.7:
      say: S pelayan=waiter itu=DEFINITE | X sudah=already | V tahu=know | O alamat=address mereka=their .
  questions:
    - Sara suka apa? | Mangkuk. | Sup. | Roti.
    - Omar memesan apa? | Piza. | Salad. | Nasi.

shopping:
  title: Membeli-belah
  patterns:
    what-kind:
      name: Menyatakan jenis
      shape:
        - S V O …
        - O yang …
      notes: adjective-after-noun modifier-linker(yang)
    counting-and-amounts:
      name: Bilangan dan jumlah
      shape:
        - S V tiga biji O
        - banyak …
      notes: classifier-needed(biji) singular-after-number
  sentences:
    what-kind.1:
      say: S saya=i | V mahu=want | O kemeja=shirt putih=white@adjective-after-noun .
      not: kemeja putih > putih kemeja @adjective-after-noun / kemeja ialah putih @word-not-needed(ialah) / kemeja di putih @word-not-needed(di)
    what-kind.2:
      say: S Nina=nina | V memerlukan=need | O kasut=shoe [ yang=LINKER ] baharu=new@adjective-after-noun .
      not: kasut yang baharu > baharu kasut / baharu yang kasut @adjective-after-noun / kasut baharu yang @modifier-linker(yang)
    what-kind.3:
      say: S [ encik=you:encik+POLITE@polite-you(encik) ] | V ada=have:ada | O kotak=box [ yang=LINKER ] besar=big@adjective-after-noun ?
    what-kind.4:
      say: S dia=she | V suka=like | O gaun=dress merah=red@adjective-after-noun [ itu=DEFINITE ] .
      not: gaun merah itu > merah gaun itu / itu merah gaun @adjective-after-noun / itu gaun merah @word-after-noun(itu)
    what-kind.5:
      say: S itu=that | C harga=price [ yang=LINKER@modifier-linker(yang) ] baik=good .
      also: harga itu baik.
    counting-and-amounts.1:
      say: S Tom=tom | V membeli=buy | O tiga=three [ biji=CLASSIFIER@classifier-for-noun(biji,tomato) ] tomato=tomato .
      also: Tom membeli tomato tiga biji.
      not: biji tomato > ekor tomato / orang tomato @classifier-for-noun(biji,tomato) / biji tomato-tomato @singular-after-number
    counting-and-amounts.2:
      say: S kita=we:kita+INCLUSIVE | V memerlukan=need | O enam=six [ biji=CLASSIFIER@classifier-for-noun(biji,telur) ] telur=egg .
      also: kita memerlukan telur enam biji.
      not: biji telur > helai telur / ekor telur @classifier-for-noun(biji,telur) / biji telur-telur @singular-after-number
    counting-and-amounts.3:
      say: S saya=i | V mahu=want | O dua=two botol=bottle@singular-after-number air=water .
      also: saya mahu air dua botol.
    counting-and-amounts.4:
      say: V [ ada=exist ] | S banyak=many kedai=store@singular-after-number | P di=at jalan=street ini=this .
      also:
        - P V S
        - jalan ini ada banyak kedai.
      not: banyak kedai > banyak kedai-kedai @singular-after-number / ramai kedai @word-for-this-sense(banyak,ramai) / banyak dari kedai @word-not-needed(dari)
    counting-and-amounts.5:
      say: S saya=i | V ada=have:ada | O sedikit=a-little wang=money .
      also: saya ada wang sedikit.
    story.1:
      say: S Leo=leo | V mahu=want | O kot=coat baharu=new .
    story.2:
      say: S dia=he dan=and Mia=mia | V berada=be:berada | P di=at sebuah=INDEFINITE+CLASSIFIER kedai=store yang=LINKER mahal=expensive .
    story.3:
      say: S Leo=leo | V mencuba=try-on | O lima=five helai=CLASSIFIER kot=coat hitam=black dan=and empat=four helai=CLASSIFIER kot=coat biru=blue .
    story.4:
      say: S dia=he | V tidak=not suka=like | O kot-kot=coat+PLURAL itu=that .
    story.5:
      say: T kemudian=then | S dia=he | V melihat=see | O sehelai=INDEFINITE+CLASSIFIER kot=coat berwarna=color:berwarna perang=brown | P di=at atas=on kerusi=chair .
    story.6:
      say: S saya=i | V mahu=want | O kot=coat yang=LINKER cantik=beautiful ini=this !
    story.7:
      say: X Leo=leo , | S itu=that | C kot=coat lama=old awak=your .
  questions:
    - Berapa helai kot hitam yang dicuba oleh Leo? | Lima. | Empat. | Dua.
    - Leo suka kot yang mana? | Kot lamanya. | Kot biru. | Kot Mia.

getting-to-know-you:
  title: Berkenalan
  patterns:
    asking-what-who:
      name: Bertanya apa dan siapa
      shape:
        - S V apa ?
        - siapakah S ?
        - siapa yang V ?
      notes: question-word-in-place question-word-first
    asking-where-when:
      name: Bertanya di mana dan bila
      shape:
        - S V di mana ?
        - bilakah S V ?
      notes: question-word-in-place question-word-first
  sentences:
    asking-what-who.1:
      say: S awak=you | V belajar=study | O apa=what ?
      also: O S V
      not: apa > siapa @word-for-this-sense(apa,siapa) / berapa @word-for-this-sense(apa,berapa) / adakah @word-for-this-sense(apa,adakah)
    asking-what-who.2:
      say: C siapakah=who+QUESTION>what@fixed-expression(siapakah_nama) | S nama=name cik=your:cik+POLITE@polite-you(cik) ?
      not: nama cik > cik nama @owner-after-thing / ialah nama cik @no-verb-be / nama encik @form-matches-listener
    asking-what-who.3:
      say: C siapakah=who+QUESTION | S wanita=woman [ yang=LINKER ] tinggi=tall itu=that ?
    asking-what-who.4:
      say: C apakah=what+QUESTION | S maksud=meaning:maksud>mean perkataan=word ini=this ?
      not: apakah > siapakah @word-for-this-sense(apakah,siapakah) / bilakah @word-for-this-sense(apakah,bilakah) / apakah ialah @no-verb-be
    asking-what-who.5:
      say: S siapa=who [ yang=LINKER ] | V ada=have:ada | O soalan=question ?
    asking-where-when.1:
      say: S awak=you | V tinggal=live | P [ di=at ] mana=where:mana ?
      also: P S V
      not: di mana > mana di @word-before-word(di,mana) / ke mana / dari mana @place-marker(di)
    asking-where-when.2:
      say: T bilakah=when+QUESTION | S majlis=party [ itu=DEFINITE ] | V bermula=start:bermula ?
      not: bilakah > apabila @word-for-this-sense(bilakah,apabila) / semasa @word-for-this-sense(bilakah,semasa) / bilakah adakah @word-not-needed(adakah)
    asking-where-when.3:
      say: S tandas=restroom | P [ di=at ] mana=where:mana ?
      also: P S
      not: di mana > mana di @word-before-word(di,mana) / ialah di mana @no-verb-be / kepada mana @place-marker(di)
    asking-where-when.4:
      say: T bilakah=when+QUESTION | S perpustakaan=library | V ditutup=close+PASSIVE ?
    asking-where-when.5:
      say: S tetamu=guest kita=our:kita+INCLUSIVE | P [ di=at ] mana=where:mana ?
      also: P S
    story.1:
      say: S Leo=leo | V berbual=talk | M dengan=with seorang=INDEFINITE+CLASSIFIER wanita=woman | P di=at dalam=in kereta_api=train .
    story.2:
      say: S puan=you:puan+POLITE | V bekerja=work | P di_mana=where ?
    story.3:
      say: S saya=i | V bekerja=work | P di=at sebuah=INDEFINITE+CLASSIFIER pejabat=office | Pb dekat=near jambatan=bridge lama=old .
    story.4:
      say: S adik_perempuan=younger-sister saya=my | X juga=also | V bekerja=work | P di_sana=there , | L2 dan=and | S2 bosnya=boss+her | C2 sangat=very tegas=strict !
      clauses: 2=main
    story.5:
      say: C siapakah=who+QUESTION>what | S nama=name adik=younger-sister:adik encik=your:encik+POLITE ?
    story.6:
      say: S namanya=name+her | C Mia=mia .
    story.7:
      say: S sayalah=i+EMPHASIS | C bosnya=boss+her yang=LINKER sangat=very tegas=strict itu=that .
  questions:
    - Di manakah pejabat itu? | Dekat jambatan. | Dekat perpustakaan. | Dekat hotel.
    - Siapakah wanita di dalam kereta api itu? | Bos Mia. | Doktor Mia. | Jiran Mia.

in-town:
  title: Di bandar
  patterns:
    going-and-coming:
      name: Pergi ke dan datang dari suatu tempat
      shape:
        - S pergi ke P
        - S datang dari P
      notes: destination-marker(ke) source-marker(dari)
    giving-instructions:
      name: Memberi arahan
      shape:
        - tolong V O
        - sila V
        - jangan V
      notes: command-form request-with(tolong) negative-command-with(jangan)
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V [ pergi=go ] | P ke=to@destination-marker(ke) pasar=market .
      not: ke > di / kepada / pada @destination-marker(ke)
    going-and-coming.2:
      say: S kereta_api=train ini=this | V [ datang=come ] | P dari=from@source-marker(dari) Paris=paris .
      not: dari Paris > daripada Paris @word-for-this-sense(dari,daripada) / Paris dari @word-before-noun(dari) / pada Paris @source-marker(dari)
    going-and-coming.3:
      say: X [ adakah=QUESTION ] | S bas=bus ini=this | V [ pergi=go ] | P ke=to@destination-marker(ke) lapangan_terbang=airport ?
      not: ke > di / kepada / pada @destination-marker(ke)
    going-and-coming.4:
      say: S kami=we+EXCLUSIVE | V [ pergi=go ] | P ke=to@destination-marker(ke) pantai=beach | T [ pada=on:pada ] hari=day Sabtu=saturday .
      also:
        - T S V P
        - S V T P
    going-and-coming.5:
      say: S saya=i | V berjalan_kaki=walk | P dari=from@source-marker(dari) stesen=station | Pb ke=to pejabat=office .
      also:
        - S V Pb P
        - P S V Pb
    giving-instructions.1:
      say: X [ tolong=please@request-with(tolong) ] | V buka=open+IMPERATIVE | O pintu=door .
      also: V O , X
      not: buka pintu > membuka pintu / terbuka pintu @command-form / pintu buka @object-after-verb
    giving-instructions.2:
      say: V belok=turn+IMPERATIVE@command-form | P [ ke=to ] kanan=right-direction | Pb di=at simpang=corner [ itu=DEFINITE ] .
      also:
        - Pb V P
        - V Pb P
    giving-instructions.3:
      say: V lihat=look:melihat+IMPERATIVE@command-form | O peta=map [ itu=DEFINITE ] .
      not: lihat peta > melihat peta / kelihatan peta @command-form / peta lihat @verb-first-in-command
    giving-instructions.4:
      say: V jangan=not:jangan+IMPERATIVE@negative-command-with(jangan) lupa=forget | O tiket=ticket [ awak=your ] !
      not: jangan > tidak / bukan / tiada @negative-command-with(jangan)
    giving-instructions.5:
      say: X [ sila=please:sila@request-with(sila) ] | V tunggu=wait+IMPERATIVE | P di_sini=here .
    story.1:
      say: S Mia=mia | V pergi=go | P ke=to taman=park | M dengan=with anjing=dog Tom=tom .
    story.2:
      say: S dia=she | V lupa=forget | O jalan=way-route pulang=return:pulang>home | L2 lalu=and:lalu | V2 menelefon=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: V jangan=not:jangan+IMPERATIVE risau=worry , | V2 ikut=follow+IMPERATIVE | O2 anjing=dog itu=DEFINITE .
      clauses: 2=main
    story.4:
      say: S anjing=dog itu=DEFINITE | V berlari=run | P dari=from taman=park | Pb ke=to pasar=market .
    story.5:
      say: P di_sana=there | S anjing=dog itu=DEFINITE | V duduk=sit | L2 dan=and | V2 memandang=look | O2 seketul=INDEFINITE+CLASSIFIER tulang=bone besar=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V menunggu=wait | T sepuluh=ten minit=minute , | L2 kemudian=then | V2 membeli=buy | O2 tulang=bone itu=DEFINITE .
      clauses: 2=main
    story.7:
      say: T sekarang=now | S anjing=dog itu=DEFINITE | V ingat=remember | O jalan=way-route pulang=return:pulang>home !
  questions:
    - Ke manakah anjing itu berlari? | Ke pasar. | Ke stesen. | Ke pantai.
    - Mia membeli apa? | Tulang. | Peta. | Tiket.

free-time:
  title: Masa lapang
  patterns:
    being-able:
      name: Menyatakan kebolehan
      shape:
        - S boleh V
        - S tidak pandai V
      notes: ability-with(boleh) ability-with(pandai)
    how-often:
      name: Menyatakan kekerapan
      shape:
        - S sering V
        - S V setiap …
      notes: frequency-before-verb time-after-verb
  sentences:
    being-able.1:
      say: S saya=i | V boleh=can@ability-with(boleh) berenang=swim .
      not: boleh berenang > berenang boleh @word-before-word(boleh,berenang) / boleh ke berenang @word-not-needed(ke) / ialah boleh berenang @word-not-needed(ialah)
    being-able.2:
      say: S Omar=omar | V boleh=can@ability-with(boleh) bermain=play-music | O gitar=guitar .
      not: boleh bermain > bermain boleh @word-before-word(boleh,bermain) / boleh kepada bermain @word-not-needed(kepada) / ialah boleh bermain @word-not-needed(ialah)
    being-able.3:
      say: V bolehkah=can+QUESTION@ability-with(boleh) | S awak=you | Vb menari=dance ?
      also: V Vb ~S
    being-able.4:
      say: S ayah=father saya=my | V tidak=not pandai=can:pandai@ability-with(pandai) menyanyi=sing .
      not: tidak pandai > pandai tidak @negation-before-verb / jangan pandai / tanpa pandai @negation-with(tidak)
    being-able.5:
      say: S kami=we+EXCLUSIVE | V boleh=can@ability-with(boleh) datang=come | T esok=tomorrow .
      also: (T S) V
    how-often.1:
      say: S Leo=leo | T sering=often | V mengembara=travel .
      not: sering > setiap @word-for-this-sense(sering,setiap) / pada sering @word-not-needed(pada) / ialah sering @word-not-needed(ialah)
    how-often.2:
      say: S saya=i | V membaca=read | T setiap=every@word-before-noun(setiap) hari=day .
      also: (T S) V
      not: setiap hari > hari setiap @word-before-noun(setiap) / setiap hari-hari @singular-after-number / sering hari @word-for-this-sense(setiap,sering)
    how-often.3:
      say: S kami=we+EXCLUSIVE | T kadang-kadang=sometimes | V menonton=watch | O filem=movie lama=old .
      also: T S V O
    how-often.4:
      say: S dia=she | T sentiasa=always | V mendengar=listen | O muzik=music | P di=at dalam=in kereta=car .
      also:
        - P S T V O
        - dia sentiasa mendengar muzik di kereta.
        - dia sentiasa mendengar muzik dalam kereta.
        - dalam kereta dia sentiasa mendengar muzik.
    how-often.5:
      say: S mereka=they | V bermain=play | O tenis=tennis | T seminggu=one+week>every:seminggu | Tb sekali=once .
      also:
        - S V O Tb T
        - (T Tb) S V O
        - S (T Tb) V O
      not: seminggu sekali > minggu sekali / seminggu kali / minggu kali @fixed-expression(seminggu_sekali)
    story.1:
      say: S Nina=nina | T sering=often | V pergi=go | P ke=to sungai=river , | L2 tetapi=but | S2 dia=she | V2 tidak=not pandai=can:pandai berenang=swim .
      clauses: 2=main
    story.2:
      say: S Encik_Silva=mr-silva | V berenang=swim | P di_sana=there | T setiap=every pagi=morning .
    story.3:
      say: V bolehkah=can+QUESTION | S encik=you:encik+POLITE | Vb mengajar=teach | O saya=i ?
    story.4:
      say: "X boleh=can>yes , | L tetapi=but | S saya=i | Xb juga=also | V memerlukan=need | O bantuan=help-noun : | S2 saya=i | V2 tidak=not pandai=can:pandai menghantar=send | O2 gambar=photo ."
      clauses: 2=main
    story.5:
      say: S mereka=they | V berlatih=practice-verb | M bersama=together | T setiap=every hari=day Sabtu=saturday .
    story.6:
      say: T sekarang=now | S Nina=nina | V boleh=can berenang=swim .
    story.7:
      say: S Encik_Silva=mr-silva | L pula=and:pula+CONTRAST | V menghantar=send | O dua_puluh=twenty keping=CLASSIFIER gambar=photo kucingnya=cat+his | T setiap=every hari=day !
  questions:
    - Berapa kerapkah Nina dan Encik Silva berlatih bersama? | Setiap hari Sabtu. | Setiap pagi. | Setiap hari Ahad.
    - Apakah yang ada dalam gambar Encik Silva? | Kucingnya. | Tamannya. | Sungai.
