first-sentences:
  title: Kalimat pertama
  patterns:
    who-does-what:
      name: Siapa melakukan apa
      shape: S V O
      notes: subject-before-verb object-after-verb time-from-context
      forms:
        - saya minum → dia minum
        - beli → membeli
    who-someone-is:
      name: Menyatakan siapa seseorang
      shape:
        - S C
        - S seorang C
      notes: no-verb-be complement-after-subject
      forms: dokter → seorang dokter
  sentences:
    who-does-what.1:
      say: S Mia=mia | V minum=drink@time-from-context | O teh=tea .
      not: minum teh > teh minum @object-after-verb / adalah minum teh @word-not-needed(adalah) / minum ke teh @verb-takes-direct-object(minum)
    who-does-what.2:
      say: S saya=i | V berbicara=speak@time-from-context | O bahasa=language Inggris=english@adjective-after-noun .
      not: berbicara bahasa Inggris > bahasa Inggris berbicara @object-after-verb / berbicara Inggris bahasa @adjective-after-noun / adalah berbicara bahasa Inggris @word-not-needed(adalah)
    who-does-what.3:
      say: S kita=we:kita+INCLUSIVE@inclusive-we(kita,kami) | V perlu=need | O taksi=taxi .
      not: kita perlu taksi > kami perlu taksi @inclusive-we(kita,kami) / kita taksi perlu @object-after-verb / kita adalah perlu taksi @word-not-needed(adalah)
    who-does-what.4:
      say: S Omar=omar | V membeli=buy@actor-voice | O roti=bread .
      not: Omar membeli roti > membeli Omar roti @subject-before-verb / Omar roti membeli @object-after-verb / Omar dibeli roti @form-needed(ACTOR_VOICE)
    who-does-what.5:
      say: S anak-anak=child+PLURAL@plural-form | V makan=eat@word-never-changes(makan) | O apel=apple .
    who-someone-is.1:
      say: S Sara=sara | C [ seorang=INDEFINITE@classifier-for-noun(seorang,dokter) ] dokter=doctor .
      notes: no-verb-be
      not: seorang > sebuah / seekor @classifier-for-noun(seorang,dokter) / berada seorang @no-verb-be
    who-someone-is.2:
      say: S saya=i | C [ seorang=INDEFINITE ] mahasiswa=student@no-verb-be .
      not: seorang mahasiswa > berada mahasiswa @no-verb-be / sebuah mahasiswa / seekor mahasiswa @classifier-for-noun(seorang,mahasiswa)
    who-someone-is.3:
      say: S dia=he | C [ seorang=INDEFINITE ] guru=teacher@no-verb-be .
    who-someone-is.4:
      say: S kita=we:kita+INCLUSIVE@inclusive-we(kita,kami) | C tetangga=neighbor@no-verb-be .
      not: kita > kami @inclusive-we(kita,kami) / kita berada @no-verb-be / kita sebuah @word-not-needed(sebuah)
    who-someone-is.5:
      say: S kamu=you@form-matches-listener | C [ seorang=INDEFINITE ] seniman=artist@no-verb-be !
      not: kamu seorang > kalian seorang @form-matches-listener / kamu berada @no-verb-be / kamu sebuah @classifier-for-noun(seorang,seniman)
    story.1:
      say: S Tom=tom dan=and Mia=mia | V bertetangga=be:bertetangga+neighbor .
    story.2:
      say: S Tom=tom | V memasak=cook | O ikan=fish .
    story.3:
      say: S Mia=mia | V membuka=open | O jendela=window .
    story.4:
      say: S seekor=INDEFINITE@classifier-for-noun(seekor,kucing) kucing=cat | V mencuri=steal | O ikan=fish itu=that>DEFINITE !
    story.5:
      say: S Tom=tom dan=and Mia=mia | V tertawa=laugh .
    story.6:
      say: S mereka=they | V makan=eat | O roti=bread .
    story.7:
      say: T sekarang=now | S mereka=they | V menjadi=become>be | C teman=friend .
  questions:
    - Siapa yang membuka jendela? | Mia. | Tom. | Si kucing.
    - Tom dan Mia makan apa? | Roti. | Ikan. | Apel.

daily-life:
  title: Kehidupan sehari-hari
  patterns:
    saying-when:
      name: Menyatakan waktu
      shape:
        - S V O T
        - T S V O
      notes: time-after-verb time-first time-marker(pada)
      forms:
        - pagi → pada pagi hari
        - Minggu → pada hari Minggu
        - sembilan → pukul sembilan
    saying-where:
      name: Menyatakan tempat
      shape:
        - S V di P
        - S ada di P
      notes: place-after-verb place-marker(di) be-for-state(ada)
      forms:
        - rumah → di rumah
        - meja → di atas meja
  sentences:
    saying-when.1:
      say: S Nina=nina | V berlari=run | T [ pada=in:pada@time-marker(pada) ] pagi=morning hari=day .
      also: (T S) V
      not: pada pagi hari > pagi hari pada @word-before-noun(pada) / ke pagi hari @time-marker(pada) / pada hari pagi @word-before-word(pagi,hari)
    saying-when.2:
      say: S saya=i | V bekerja=work | T hari_ini=today@time-from-context .
      also: (T S) V
      not: bekerja hari_ini > bekerja ke hari_ini @word-not-needed(ke) / adalah bekerja hari_ini @word-not-needed(adalah) / bekerja atas hari_ini @word-not-needed(atas)
    saying-when.3:
      say: S bank=bank | V buka=open:buka | T [ pada=at:pada@time-marker(pada) ] pukul=oclock@word-before-word(pukul,sembilan) sembilan=nine .
      also: (T S) V
      not: pada pukul sembilan > pada sembilan pukul @word-before-word(pukul,sembilan) / ke pukul sembilan @time-marker(pada) / pada sembilan @word-needed(pukul)
    saying-when.4:
      say: S kami=we:kami+EXCLUSIVE@inclusive-we(kita,kami) | V bermain=play | O sepak_bola=soccer | T [ pada=on:pada@time-marker(pada) ] [ hari=day ] Minggu=sunday .
      also: (T S) V O
      not: pada hari Minggu > pada Minggu hari @word-before-word(hari,Minggu) / atas hari Minggu @time-marker(pada) / hari Minggu pada @word-before-noun(pada)
    saying-when.5:
      say: S dia=he | V menulis=write | T [ pada=at:pada@time-marker(pada) ] malam=night hari=day .
      also: (T S) V
    saying-where.1:
      say: S Sara=sara | V bekerja=work | P di=at@place-marker(di) rumah_sakit=hospital .
      also: P S V
      not: di rumah_sakit > rumah_sakit di @word-before-noun(di) / rumah_sakit @word-needed(di) / atas rumah_sakit @place-marker(di)
    saying-where.2:
      say: S saya=i | V tinggal=live | P [ di=at@place-marker(di) ] dekat=near sungai=river .
      also: P S V
    saying-where.3:
      say: S kuncinya=key+DEFINITE@definite-ending | V [ ada=be:ada@be-for-state(ada) ] | P di=at [ atas=on@position-noun(atas) ] meja=table .
      not: di atas meja > meja di atas @word-before-noun(di_atas) / atas di meja @word-before-word(di,atas) / ke atas meja @word-for-this-sense(di,ke)
    saying-where.4:
      say: S kucing=cat [ itu=that>DEFINITE@definite-known(itu) ] | V tidur=sleep | P di=at bawah=under@position-noun(bawah) tempat_tidur=bed .
      also: P S V
      not: di bawah tempat_tidur > tempat_tidur bawah di @word-before-noun(di_bawah) / bawah di tempat_tidur @word-before-word(di,bawah) / di bawah ke tempat_tidur @word-not-needed(ke)
    saying-where.5:
      say: S kami=we:kami+EXCLUSIVE | V [ ada=be:ada@be-for-state(ada) ] | P di=at@place-marker(di) rumah=home .
      not: kami ada di > kami adalah di @word-for-this-sense(ada,adalah) / kita ada di @inclusive-we(kita,kami) / kami di ada @word-before-word(ada,di)
    story.1:
      say: S Omar=omar | V bekerja=work | P di=at sekolah=school .
    story.2:
      say: T hari_ini=today | S dia=he | V bangun=wake-up | Tb kesiangan=late-adv:kesiangan .
    story.3:
      say: S dia=he | V sarapan=breakfast>eat+breakfast | P di=on:di bus=bus .
    story.4:
      say: T pukul=oclock delapan=eight | S dia=he | V sudah=already ada=be:ada | P di=in kelas=classroom .
    story.5:
      say: L namun=but:namun , | S anak-anak=child+PLURAL | V tidak=not ada=be:ada | P di_sana=there .
    story.6:
      say: S Sara=sara | V menelepon=call | T pada=at:pada pukul=oclock sembilan=nine .
    story.7:
      say: X Omar=omar , | S hari_ini=today | C hari_libur=holiday !
  questions:
    - Di mana Omar sarapan? | Di bus. | Di rumah. | Di sekolah.
    - Kapan Sara menelepon? | Pukul sembilan. | Pukul delapan. | Pada malam hari.

yes-and-no:
  title: Ya dan tidak
  patterns:
    saying-no:
      name: Menyangkal
      shape:
        - S tidak V O
        - S bukan C
      notes: negation-before-verb negation-with(tidak) negation-with(bukan)
      forms:
        - makan → tidak makan
        - turis → bukan turis
    yes-no-questions:
      name: Bertanya ya atau tidak
      shape:
        - apakah S V O ?
        - S V O ?
      notes: question-particle-first(apakah) question-by-intonation
  sentences:
    saying-no.1:
      say: S saya=i | V tidak=not@negation-before-verb makan=eat | O daging=meat .
      not: tidak makan > makan tidak @negation-before-verb / bukan makan @word-for-this-sense(tidak,bukan) / jangan makan @word-for-this-sense(tidak,jangan)
    saying-no.2:
      say: S Mia=mia | V tidak=not@negation-before-verb minum=drink | O kopi=coffee .
      not: tidak minum > minum tidak @negation-before-verb / tanpa minum @word-for-this-sense(tidak,tanpa) / adalah tidak minum @word-not-needed(adalah)
    saying-no.3:
      say: X maaf=sorry , | S [ saya=i ] | V tidak=not@negation-before-verb mengerti=understand .
      also: S V , X
    saying-no.4:
      say: S kami=we:kami+EXCLUSIVE | X bukan=not:bukan@word-for-this-sense(bukan,tidak) | C turis=tourist .
      notes: no-verb-be
      not: bukan > tidak @word-for-this-sense(bukan,tidak) / jangan @word-for-this-sense(bukan,jangan) / bukan adalah @word-not-needed(adalah)
    saying-no.5:
      say: S ponselnya=phone:ponsel+DEFINITE | V tidak=not@negation-with(tidak) ada=be:ada | P di=at [ dalam=inside>in ] tas=bag .
      also:
        - P S V
        - ponselnya tidak di dalam tas.
      not: tidak ada > ada tidak @negation-before-verb / tidak adalah @word-for-this-sense(ada,adalah) / tanpa ada @word-for-this-sense(tidak,tanpa)
    yes-no-questions.1:
      say: X [ apakah=QUESTION@question-with(apakah) ] | S Anda=you:Anda+POLITE@polite-you(Anda) | V bisa=can berbahasa=speak:berbahasa | C Inggris=english ?
      not: apakah Anda > siapa Anda @word-for-this-sense(apakah,siapa) / apakah kamu @polite-you(Anda) / adalah Anda @question-with(apakah)
      also:
        - apakah Anda berbahasa Inggris?
        - X V C ~S
    yes-no-questions.2:
      say: X [ apakah=QUESTION@question-with(apakah) ] | S [ kamu=you ] | V perlu=need | O bantuan=help-noun ?
    yes-no-questions.3:
      say: X [ apakah=QUESTION@question-with(apakah) ] | S keretanya=train+DEFINITE | V berhenti=stop | P di_sini=here ?
      also:
        - X P S V
        - X V P S
      not: apakah keretanya berhenti > keretanya berhenti apakah @question-particle-first(apakah) / adalah keretanya berhenti @question-with(apakah) / siapa keretanya berhenti @word-for-this-sense(apakah,siapa)
    yes-no-questions.4:
      say: X [ apakah=QUESTION@question-with(apakah) ] | S Leo=leo | V [ ada=be:ada ] | P di=at hotel=hotel ?
      also: X V S P
      not: apakah Leo ada > adalah Leo @question-with(apakah) / apakah Leo adalah @word-for-this-sense(ada,adalah) / siapa Leo ada @word-for-this-sense(apakah,siapa)
    yes-no-questions.5:
      say: X [ apakah=QUESTION@question-with(apakah) ] | S mereka=they | V tahu=know | O alamatnya=address+DEFINITE@definite-ending ?
      also: X O S V
    story.1:
      say: S kucing=cat itu=that>DEFINITE | V tidak=not makan=eat , | L2 dan=and | S2 Pak_Silva=mr-silva | V2 menelepon=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: X apakah=QUESTION | S kucing=cat ini=this | V perlu=need | O obat=medicine ?
    story.3:
      say: X maaf=sorry , | S saya=i | V tidak=not tahu=know .
    story.4:
      say: T malamnya=evening+DEFINITE , | S Sara=sara | V melihat=see | O Tom=tom dan=and kucing=cat itu=that>DEFINITE | P di=in kebun=garden .
    story.5:
      say: X Tom=tom , | Xb apakah=QUESTION | S kamu=you | V memberi_makan=feed | O kucing=cat itu=that>DEFINITE ?
    story.6:
      say: X ya=yes , | L dan=and | S Mia=mia | Xb juga=also | V memberi_makan=feed | O kucing=cat ini=this .
    story.7:
      say: X Pak_Silva=mr-silva , | S kucingnya=cat+DEFINITE | V tidak=not perlu=need | O dokter=doctor !
  questions:
    - Di mana Sara melihat kucing itu? | Di kebun. | Di bawah tempat tidur. | Di dekat sungai.
    - Siapa yang memberi makan kucing itu? | Tom dan Mia. | Sara dan Omar. | Leo dan Nina.

family:
  title: Keluarga
  patterns:
    having-something:
      name: Menyatakan apa yang dimiliki
      shape:
        - S punya O
        - S tidak punya O
      notes: have-with(punya) negation-with(tidak)
    whose-it-is:
      name: Menyatakan milik siapa
      shape:
        - … saya
        - S+nya C
      notes: owner-after-thing possessive-ending
      forms:
        - saya → keluarga saya
        - aku → payungku
        - kamu → payungmu
        - dia → payungnya
  sentences:
    having-something.1:
      say: S Tom=tom | V punya=have@have-with(punya) | O [ seekor=INDEFINITE@classifier-for-noun(seekor,anjing) ] anjing=dog .
      not: punya seekor anjing > seekor anjing punya @object-after-verb / punya seorang anjing @classifier-for-noun(seekor,anjing) / adalah punya seekor anjing @word-not-needed(adalah)
    having-something.2:
      say: S saya=i | V punya=have@have-with(punya) | O [ seorang=INDEFINITE ] kakak_laki-laki=older-brother .
      not: punya seorang > punya sebuah / punya seekor @classifier-for-noun(seorang,kakak) / punya dengan seorang @verb-takes-direct-object(punya)
    having-something.3:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you@kin-term-as-pronoun(Ibu) | V punya=have@have-with(punya) | O anak=child ?
      also: X V O , S
    having-something.4:
      say: S mereka=they | V punya=have@have-with(punya) | O [ seorang=INDEFINITE ] putri=daughter .
    having-something.5:
      say: S kami=we:kami+EXCLUSIVE | V tidak=not punya=have@absence-with(tidak_punya) | O mobil=car .
      not: tidak punya > punya tidak @negation-before-verb / bukan punya @word-for-this-sense(tidak,bukan) / tanpa punya @word-for-this-sense(tidak,tanpa)
    whose-it-is.1:
      say: S ini=this | C keluarga=family saya=i>my@owner-after-thing .
      notes: no-verb-be
      not: keluarga saya > saya keluarga @owner-after-thing / keluarga yang saya @word-not-needed(yang) / keluarga ke saya @word-not-needed(ke)
    whose-it-is.2:
      say: S Omar=omar | V [ adalah=be@be-for-identity(adalah) ] | C suami=husband Sara=sara@owner-after-thing .
      also: C V S
      not: suami Sara > Sara suami @owner-after-thing / suami di Sara @word-not-needed(di) / suami yang Sara @word-not-needed(yang)
    whose-it-is.3:
      say: X [ apakah=QUESTION ] | S ini=this | C payungmu=umbrella+your@possessive-ending ?
    whose-it-is.4:
      say: S ibunya=mother+her@possessive-ending | C [ seorang=INDEFINITE ] perawat=nurse .
      notes: no-verb-be
    whose-it-is.5:
      say: S orang_tua=parent kami=we:kami+EXCLUSIVE>our@owner-after-thing | V punya=have | O lahan_pertanian=farm .
      not: orang_tua kami > kami orang_tua @owner-after-thing / orang_tua kita @inclusive-we(kita,kami) / orang_tua yang kami @word-not-needed(yang)
    story.1:
      say: S Mia=mia | V menemukan=find | O sebuah=INDEFINITE foto=photo | P di=at dalam=inside>in buku=book Pak_Silva=mr-silva .
    story.2:
      say: P di=in foto=photo itu=that>DEFINITE , | S seorang=INDEFINITE pria=man muda=young | V duduk=sit>be | Pb di_atas=on sepeda_motor=motorcycle .
    story.3:
      say: X apakah=QUESTION | S ini=this | C putra=son Bapak=father:bapak>your@kin-term-as-pronoun(Bapak) ?
    story.4:
      say: X bukan=no:bukan , | S itu=that | C saya=i !
    story.5:
      say: S sepeda_motor=motorcycle itu=that>DEFINITE | V ada=be:ada | P di=in garasi=garage saya=i>my , | L2 dan=and | S2 saya=i | V2 punya=have | O2 kuncinya=key+its .
      clauses: 2=main
    story.6:
      say: X apakah=QUESTION | S Anda=you:Anda+POLITE | V punya=have | O waktu=time | T hari_ini=today ?
    story.7:
      say: T sorenya=afternoon+DEFINITE , | S para=PLURAL@plural-with(para) tetangga=neighbor | V melihat=see | O Mia=mia dan=and Pak_Silva=mr-silva | P di_atas=on sepeda_motor=motorcycle itu=that>DEFINITE !
  questions:
    - Di mana Mia menemukan foto itu? | Di dalam buku. | Di dalam tas. | Di garasi.
    - Siapa pria di foto itu? | Pak Silva. | Putra Pak Silva. | Suami Sara.

at-home:
  title: Di rumah
  patterns:
    describing-things:
      name: Menggambarkan sesuatu
      shape:
        - S+nya C
        - S sangat C
      notes: no-verb-be complement-after-subject definite-ending
      forms: dapur → dapurnya
    what-is-there:
      name: Menyatakan apa yang ada di suatu tempat
      shape:
        - ada S di P
        - di P ada S
      notes: existence-with(ada) existing-thing-after-verb absence-with(tidak_ada)
      forms: ada → tidak ada
  sentences:
    describing-things.1:
      say: S dapurnya=kitchen+DEFINITE@definite-ending | C kecil=small@adjective-is-verb .
      not: kecil > berada kecil @no-verb-be / punya kecil @word-not-needed(punya) / sebuah kecil @word-not-needed(sebuah)
      also: C S
    describing-things.2:
      say: S airnya=water+DEFINITE@definite-ending | C dingin=cold@adjective-is-verb .
      not: dingin > berada dingin @no-verb-be / punya dingin @word-not-needed(punya) / di dingin @word-not-needed(di)
      also: C S
    describing-things.3:
      say: S rumah=house Bapak=father:bapak>your@kin-term-as-pronoun(Bapak) | C indah=beautiful@adjective-is-verb [ sekali=very:sekali ] !
      also: C S
      not: Bapak indah sekali > Bapak sekali indah @word-before-word(indah,sekali) / kamu indah sekali @polite-you(Bapak) / Bapak berada indah sekali @no-verb-be
    describing-things.4:
      say: X [ apakah=QUESTION ] | S handuknya=towel+DEFINITE | C bersih=clean@adjective-is-verb ?
      also: X C S
    describing-things.5:
      say: S saya=i | C sangat=very@word-before-word(sangat,lelah) lelah=tired@adjective-is-verb .
      not: sangat lelah > sekali lelah @word-before-word(lelah,sekali) / banyak lelah @word-for-this-sense(sangat,banyak) / adalah sangat lelah @no-verb-be
      also: saya lelah sekali.
    what-is-there.1:
      say: V ada=exist@existence-with(ada) | S pohon=tree | P di=in kebun=garden .
      also: P V S
      not: ada > adalah @word-for-this-sense(ada,adalah) / berada @word-for-this-sense(ada,berada) / ada adalah @word-not-needed(adalah)
    what-is-there.2:
      say: V ada=exist@existence-with(ada) | S [ beberapa=a-few ] cangkir=cup | P di=on:di rak=shelf .
      also: P V S
    what-is-there.3:
      say: X [ apakah=QUESTION ] | V ada=exist@existence-with(ada) | S pancuran=shower | P di=in kamar_mandi=bathroom ?
      also:
        - (X P) V S
        - X P V S
      not: ada > adalah @word-for-this-sense(ada,adalah) / berada @word-for-this-sense(ada,berada) / ada yang @word-not-needed(yang)
    what-is-there.4:
      say: V tidak=not ada=exist@absence-with(tidak_ada) | S susu=milk | P di=in kulkas=fridge .
      also:
        - P V S
        - S V P
      not: tidak ada > ada tidak @negation-before-verb / bukan ada @word-for-this-sense(tidak,bukan) / tidak @word-needed(ada)
    what-is-there.5:
      say: V ada=exist@existence-with(ada) | S tikus=mouse | P di=in kamar=room saya=i>my !
      also: P V S
    story.1:
      say: S apartemen=apartment Mia=mia | C bagus=nice , | L2 tetapi=but | V2 tidak=not ada=exist | S2 kursi=chair .
      clauses: 2=main
    story.2:
      say: S hari_ini=today | C ulang_tahunnya=birthday+her , | L2 dan=and | S2 dia=she | C2 sendirian=alone .
      clauses: 2=main
    story.3:
      say: T malamnya=evening+DEFINITE , | S dia=she | V mendengar=hear | O suatu=INDEFINITE bunyi=noise .
    story.4:
      say: V ada=exist | S beberapa=a-few orang=people | P di_depan=in-front pintu=door !
    story.5:
      say: S mereka=they | V adalah=be | C tetangga-tetangganya=neighbor+PLURAL+her .
    story.6:
      say: S Tom=tom | V membawa=bring | O kue=cake , | L2 dan=and | S2 semua_orang=everyone | V2 membawa=bring | O2 kursi=chair .
      clauses: 2=main
    story.7:
      say: T sekarang=now | S apartemen=apartment itu=that>DEFINITE | C penuh=full , | L2 dan=and | S2 Mia=mia | C2 senang=happy .
      clauses: 2=main
  questions:
    - Siapa yang ada di depan pintu? | Tetangga Mia. | Orang tua Mia. | Kakak Mia.
    - Semua orang membawa apa? | Kursi. | Cangkir. | Buku.

food:
  title: Makanan
  patterns:
    liking-things:
      name: Menyatakan kesukaan
      shape:
        - S suka O
        - S tidak suka O
      notes: like-with(suka) negation-before-verb
      forms: suka → sangat suka
    wanting-and-ordering:
      name: Menyatakan keinginan dan memesan
      shape:
        - S mau O
        - S mau pesan O
        - S minta O
      notes: want-with(mau) object-after-verb
      forms: mau → tidak mau
  sentences:
    liking-things.1:
      say: S saya=i | V suka=like@like-with(suka) | O cokelat=chocolate .
      not: saya suka cokelat > saya cokelat suka @object-after-verb / saya adalah suka cokelat @word-not-needed(adalah) / saya suka dari cokelat @word-not-needed(dari)
    liking-things.2:
      say: X [ apakah=QUESTION ] | S [ kamu=you ] | V suka=like@like-with(suka) | O keju=cheese ?
    liking-things.3:
      say: S putri=daughter saya=i>my | V tidak=not suka=like@like-with(suka) | O sayur=vegetable .
      not: tidak suka > suka tidak @negation-before-verb / bukan suka @word-for-this-sense(tidak,bukan) / tidak adalah suka @word-not-needed(adalah)
    liking-things.4:
      say: S kami=we:kami+EXCLUSIVE | V suka=like@like-with(suka) | O restoran=restaurant ini=this@word-after-noun(ini) .
      not: suka restoran ini > suka ini restoran @word-after-noun(ini) / restoran ini suka @object-after-verb / suka dari restoran ini @word-not-needed(dari)
    liking-things.5:
      say: S anak-anak=child+PLURAL | V [ sangat=very ] suka=like>love@like-with(suka) | O es_krim=ice-cream .
    wanting-and-ordering.1:
      say: S saya=i | V mau=want@want-with(mau) | O roti_lapis=sandwich .
      not: mau > akan @word-for-this-sense(mau,akan) / adalah mau @word-not-needed(adalah) / mau kepada @verb-takes-direct-object(mau)
      also: V O ~S
    wanting-and-ordering.2:
      say: X [ apakah=QUESTION ] | S Ibu=mother>you | V mau=want@want-with(mau) | O gula=sugar ?
      also:
        - X V O , S
        - X V O ~S
      not: Ibu mau gula > kamu mau gula @polite-you(Ibu) / Ibu gula mau @object-after-verb / Ibu akan gula @word-for-this-sense(mau,akan)
    wanting-and-ordering.3:
      say: S dia=she | V tidak=not mau=want@want-with(mau) | O nasi=rice .
      not: tidak mau > mau tidak @negation-before-verb / tanpa mau @word-for-this-sense(tidak,tanpa) / tidak akan @word-for-this-sense(mau,akan)
    wanting-and-ordering.4:
      say: S saya=i | V mau=want@want-with(mau) [ pesan=order ] | O salad=salad , | X@courtesy-last [ ya=SOFTENER>please ] .
      also:
        - saya pesan salad, ya.
        - pesan salad, ya.
        - V O , X ~S
    wanting-and-ordering.5:
      say: S [ kami=we:kami+EXCLUSIVE ] | V minta=ask-for>want@want-with(minta) | O jus=juice , | X@courtesy-last [ ya=SOFTENER>please ] .
    story.1:
      say: S Sara=sara | C lapar=hungry | L2 dan=and | V2 mau=want | O2 sup=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V memasak=cook , | L2 tetapi=but | S2 supnya=soup+his | C2 sangat=very asin=salty .
      clauses: 2=main
    story.3:
      say: S kamu=you | V suka=like | O supku=soup+my ?
      notes: question-by-intonation
    story.4:
      say: S aku=i:aku+FAMILIAR | V suka=like | O mangkuknya=bowl+DEFINITE .
    story.5:
      say: S Omar=omar | V mencicipi=taste-verb | O sup=soup itu=that>DEFINITE , | L2 lalu=then>and | V2 menelepon=call | O2 restoran=restaurant .
      clauses: 2=main
    story.6:
      say: S kami=we:kami+EXCLUSIVE | V mau=want pesan=order | O satu=one piza=pizza .
    story.7:
      say: S pelayannya=waiter+DEFINITE | T sudah=already | V tahu=know | O alamat=address mereka=they>their .
  questions:
    - Sara suka apa? | Mangkuknya. | Supnya. | Rotinya.
    - Omar memesan apa? | Piza. | Salad. | Nasi.

shopping:
  title: Berbelanja
  patterns:
    what-kind:
      name: Menyebutkan ciri benda
      shape:
        - S V O putih
        - S V O yang besar
      notes: adjective-after-noun modifier-linker(yang)
      forms:
        - kemeja → kemeja putih
        - gaun itu → gaun merah itu
    counting-and-amounts:
      name: Bilangan dan jumlah
      shape:
        - S V tiga buah O
        - S V banyak O
      notes: singular-after-number word-before-noun(tiga) classifier-for-noun(buah,tomat)
      forms:
        - tomat → tiga buah tomat
        - telur → enam butir telur
        - toko → banyak toko
  sentences:
    what-kind.1:
      say: S saya=i | V mau=want | O kemeja=shirt putih=white@adjective-after-noun .
      not: kemeja putih > putih kemeja @adjective-after-noun / kemeja dari putih @word-not-needed(dari) / kemeja di putih @word-not-needed(di)
      also: V O ~S
    what-kind.2:
      say: S Nina=nina | V perlu=need | O sepatu=shoe baru=new@adjective-after-noun .
    what-kind.3:
      say: X [ apakah=QUESTION ] | S Bapak=father:bapak>you | V punya=have | O kotak=box [ yang=RELATIVE@modifier-linker(yang) ] besar=big@adjective-after-noun ?
      also:
        - X V O , S
        - X V O ~S
      not: kotak yang besar > besar kotak / yang besar kotak @adjective-after-noun / kotak besar yang @word-before-word(yang,besar)
    what-kind.4:
      say: S dia=she | V suka=like | O gaun=dress merah=red@adjective-after-noun [ itu=that>DEFINITE ] .
      not: gaun merah itu > merah gaun itu / itu merah gaun @adjective-after-noun / itu gaun merah @word-after-noun(itu)
    what-kind.5:
      say: S itu=that | C harga=price [ yang=RELATIVE@modifier-linker(yang) ] bagus=good@adjective-after-noun .
      also: harga itu bagus.
      not: harga yang bagus > bagus harga / bagus yang harga @adjective-after-noun / harga bagus yang @word-before-word(yang,bagus)
    counting-and-amounts.1:
      say: S Tom=tom | V membeli=buy | O tiga=three@word-before-noun(tiga) [ buah=CLASSIFIER@classifier-for-noun(buah,tomat) ] tomat=tomato@singular-after-number .
      also: Tom membeli tomat tiga buah.
      not: tiga buah tomat > tiga buah tomat-tomat @singular-after-number / tiga ekor tomat @classifier-for-noun(buah,tomat) / buah tiga tomat @word-before-word(tiga,buah)
    counting-and-amounts.2:
      say: S kita=we:kita+INCLUSIVE | V perlu=need | O enam=six [ butir=CLASSIFIER@classifier-for-noun(butir,telur) ] telur=egg@singular-after-number .
      also: kita perlu telur enam butir.
      not: butir telur > butir telur-telur @singular-after-number / orang telur @classifier-for-noun(butir,telur) / telur butir @word-before-noun(butir)
    counting-and-amounts.3:
      say: S [ saya=i ] | V minta=ask-for>want | O dua=two botol=bottle@singular-after-number air=water .
      also: saya minta air dua botol.
    counting-and-amounts.4:
      say: V [ ada=exist ] | S banyak=many@word-before-noun(banyak) toko=store@singular-after-number | P di=on:di jalan=street ini=this .
      also:
        - P V S
        - ada sangat banyak toko di jalan ini.
        - di jalan ini ada sangat banyak toko.
        - toko di jalan ini ada banyak.
      not: banyak toko > sangat toko @word-for-this-sense(banyak,sangat) / banyak dari toko @word-not-needed(dari) / banyak sebuah toko @word-not-needed(sebuah)
    counting-and-amounts.5:
      say: S saya=i | V punya=have | O sedikit=a-little@word-before-noun(sedikit) uang=money .
      also:
        - saya punya uang sedikit.
        - uang saya sedikit.
    story.1:
      say: S Leo=leo | V mau=want | O mantel=coat baru=new .
    story.2:
      say: S dia=he dan=and Mia=mia | V ada=be:ada | P di=in sebuah=INDEFINITE toko=store mahal=expensive .
    story.3:
      say: S Leo=leo | V mencoba=try-on | O lima=five mantel=coat hitam=black dan=and empat=four mantel=coat biru=blue .
    story.4:
      say: S dia=he | V tidak=not suka=like | O mantel-mantel=coat+PLURAL ini=this .
    story.5:
      say: L lalu=then | S dia=he | V melihat=see | O mantel=coat cokelat=brown | P di_atas=on kursi=chair .
    story.6:
      say: S aku=i:aku+FAMILIAR | V mau=want | O mantel=coat yang=RELATIVE bagus=nice>beautiful ini=this !
    story.7:
      say: X Leo=leo , | S itu=that | C mantel=coat lamamu=old:lama+your .
  questions:
    - Berapa mantel hitam yang dicoba Leo? | Lima. | Empat. | Dua.
    - Leo suka mantel yang mana? | Mantel lamanya. | Mantel biru. | Mantel Mia.

getting-to-know-you:
  title: Berkenalan
  patterns:
    asking-what-who:
      name: Bertanya apa dan siapa
      shape:
        - S V apa ?
        - siapa S ?
        - siapa yang V O ?
      notes: question-word-in-place no-verb-be
      forms:
        - kamu belajar biologi → kamu belajar apa
        - dia Mia → dia siapa, siapa dia
    asking-where-when:
      name: Bertanya di mana dan kapan
      shape:
        - S V di mana ?
        - di mana S ?
        - kapan S V ?
      notes: question-word-first place-marker(di)
      forms: di sini → di mana
  sentences:
    asking-what-who.1:
      say: S [ kamu=you ] | V belajar=study | O apa=what@question-word-in-place ?
      also: V O S
      not: belajar apa > apa belajar @question-word-in-place / belajar siapa @word-for-this-sense(apa,siapa) / adalah belajar apa @word-not-needed(adalah)
    asking-what-who.2:
      say: C siapa=who>what@word-for-this-sense(siapa,apa) | S nama=name Anda=you:Anda+POLITE>your ?
      also: S C
      not: siapa nama Anda > apa nama Anda @word-for-this-sense(siapa,apa) / siapa Anda nama @owner-after-thing / siapa adalah nama Anda @no-verb-be
    asking-what-who.3:
      say: C siapa=who@word-for-this-sense(siapa,apa) | S wanita=woman [ yang=RELATIVE ] tinggi=tall itu=that ?
      also: S C
    asking-what-who.4:
      say: C apa=what@word-for-this-sense(apa,siapa) | S arti=meaning>mean kata=word ini=this ?
      also: S C
      not: apa arti kata ini > siapa arti kata ini @word-for-this-sense(apa,siapa) / apa kata ini arti @owner-after-thing / apa adalah arti kata ini @no-verb-be
    asking-what-who.5:
      say: S siapa=who@word-for-this-sense(siapa,apa) yang=RELATIVE | V punya=have | O pertanyaan=question ?
      also:
        - yang punya pertanyaan siapa?
        - siapa punya pertanyaan?
    asking-where-when.1:
      say: S kamu=you | V tinggal=live | P di=at@place-marker(di) mana=which>where ?
      also:
        - P S V
        - V P S
        - V P ~S
      not: di mana > mana di @word-before-word(di,mana) / ke mana @word-for-this-sense(di,ke) / dari mana @word-for-this-sense(di,dari)
    asking-where-when.2:
      say: T kapan=when@word-for-this-sense(kapan,ketika) | S pestanya=party+DEFINITE | V mulai=start ?
      also:
        - S (V T)
        - T V S
      not: kapan > ketika @word-for-this-sense(kapan,ketika) / di kapan @word-not-needed(di) / kapan apakah @word-not-needed(apakah)
    asking-where-when.3:
      say: S toiletnya=restroom+DEFINITE | P di=at@place-marker(di) mana=which>where ?
      also:
        - P S
        - mana toiletnya?
        - toiletnya mana?
      notes: no-verb-be
    asking-where-when.4:
      say: T kapan=when@word-for-this-sense(kapan,ketika) | S perpustakaan=library | V tutup=close:tutup ?
      also:
        - S (V T)
        - T V S
      not: kapan > ketika @word-for-this-sense(kapan,ketika) / berapa @word-for-this-sense(kapan,berapa) / apakah kapan @word-not-needed(apakah)
    asking-where-when.5:
      say: S tamu-tamu=guest+PLURAL kita=we:kita+INCLUSIVE>our | V [ ada=be:ada ] | P di=at@place-marker(di) mana=which>where ?
      also:
        - P S
        - mana tamu-tamu kita?
        - V P S
        - tamu-tamu kita mana?
    story.1:
      say: S Leo=leo | V mengobrol=talk | M dengan=with seorang=INDEFINITE wanita=woman | P di=on:di kereta=train .
    story.2:
      say: S Ibu=mother>you | V bekerja=work | P di_mana=where ?
    story.3:
      say: S saya=i | V bekerja=work | P di=in sebuah=INDEFINITE kantor=office | Pb dekat=near jembatan=bridge tua=old .
    story.4:
      say: S adik_perempuan=younger-sister saya=i>my | X juga=also | V bekerja=work | P di_sana=there , | L2 dan=and | S2 atasannya=boss+her | C2 sangat=very galak=strict !
      clauses: 2=main
    story.5:
      say: C siapa=who>what | S nama=name adik=younger-sister:adik Anda=you:Anda+POLITE>your ?
    story.6:
      say: S namanya=name+her | C Mia=mia .
    story.7:
      say: S sayalah=i+EMPHASIS | C atasannya=boss+her yang=RELATIVE sangat=very galak=strict itu=that .
  questions:
    - Di mana kantor itu? | Dekat jembatan. | Dekat perpustakaan. | Dekat hotel.
    - Siapa wanita di kereta itu? | Atasan Mia. | Dokter Mia. | Tetangga Mia.

in-town:
  title: Di kota
  patterns:
    going-and-coming:
      name: Pergi ke dan datang dari suatu tempat
      shape:
        - S V ke P
        - S V dari P
      notes: destination-marker(ke) source-marker(dari) place-after-verb
      forms: di pasar → ke pasar → dari pasar
    giving-instructions:
      name: Memberi instruksi
      shape:
        - V O
        - tolong V O
        - jangan V O
      notes: command-form request-with(tolong) negative-command-with(jangan)
      forms:
        - membuka → buka
        - melihat → lihat
        - menunggu → tunggu
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V [ pergi=go ] | P ke=to@destination-marker(ke) pasar=market .
      not: ke pasar > di pasar @word-for-this-sense(ke,di) / kepada pasar @word-for-this-sense(ke,kepada) / pasar ke @word-before-noun(ke)
    going-and-coming.2:
      say: S kereta=train ini=this | V [ datang=come ] | P dari=from@source-marker(dari) Paris=paris .
      not: dari Paris > Paris dari @word-before-noun(dari) / daripada Paris @word-for-this-sense(dari,daripada) / Paris @word-needed(dari)
      also: ini kereta dari Paris.
    going-and-coming.3:
      say: X [ apakah=QUESTION ] | S bus=bus ini=this | V [ pergi=go ] | P ke=to@destination-marker(ke) bandara=airport ?
      also: apakah ini bus ke bandara?
    going-and-coming.4:
      say: S kami=we:kami+EXCLUSIVE | V [ pergi=go ] | P ke=to@destination-marker(ke) pantai=beach | T setiap=every [ hari=day ] Sabtu=saturday .
      also:
        - (T S) V P
        - S V T P
      not: ke pantai > di pantai @word-for-this-sense(ke,di) / kepada pantai @word-for-this-sense(ke,kepada) / pantai ke @word-before-noun(ke)
    going-and-coming.5:
      say: S saya=i | V berjalan_kaki=walk | P dari=from@source-marker(dari) stasiun=station | Pb ke=to@destination-marker(ke) kantor=office .
      also:
        - S V Pb P
        - P (S-V Pb)
        - S P Pb V
        - S P V Pb
        - S Pb V P
    giving-instructions.1:
      say: X [ tolong=please@request-with(tolong) ] | V buka=open+IMPERATIVE@command-form | O pintunya=door+DEFINITE .
      also:
        - V O , X
        - O X V
      not: buka > membuka / terbuka / pembuka @command-form
    giving-instructions.2:
      say: X [ silakan=please:silakan ] | V belok=turn+IMPERATIVE@command-form | P [ ke=to ] kanan=right-direction | Pb di=at sudut_jalan=corner .
      also: Pb , X V P
    giving-instructions.3:
      say: V lihat=look+IMPERATIVE@command-form | O petanya=map+DEFINITE .
      not: lihat > melihat / terlihat @command-form / lihat atas @word-not-needed(atas)
    giving-instructions.4:
      say: X jangan=not:jangan+IMPERATIVE@negative-command-with(jangan) | V@verb-after-negation lupa=forget | O tiketmu=ticket+your !
      also: O X V
      not: jangan lupa > tidak lupa / bukan lupa @negative-command-with(jangan) / lupa jangan @negation-before-verb
    giving-instructions.5:
      say: X [ silakan=please:silakan@request-with(silakan) ] | V tunggu=wait+IMPERATIVE@command-form | P di_sini=here .
      also: V P , X
    story.1:
      say: S Mia=mia | V pergi=go | P ke=to taman=park | M bersama=with:bersama anjing=dog Tom=tom .
    story.2:
      say: S dia=she | V lupa=forget | O jalan=way-route pulang=return:pulang>home | L2 dan=and | V2 menelepon=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: V jangan=not:jangan+IMPERATIVE khawatir=worry , | V2 ikuti=follow+IMPERATIVE saja=only:saja | O2 anjingnya=dog+DEFINITE .
      clauses: 2=main
    story.4:
      say: S anjing=dog itu=that>DEFINITE | V berlari=run | P dari=from taman=park | Pb ke=to pasar=market .
    story.5:
      say: P di_sana=there | S anjing=dog itu=that>DEFINITE | V duduk=sit | L2 dan=and | V2 memandangi=look:memandangi | O2 sebuah=INDEFINITE tulang=bone besar=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V menunggu=wait | T@duration-after-verb sepuluh=ten menit=minute , | L2 lalu=then | V2 membeli=buy | O2 tulang=bone itu=that>DEFINITE .
      clauses: 2=main
    story.7:
      say: T sekarang=now | S anjing=dog itu=that>DEFINITE | V ingat=remember | O jalan=way-route pulang=return:pulang>home !
  questions:
    - Ke mana anjing itu berlari? | Ke pasar. | Ke stasiun. | Ke pantai.
    - Mia membeli apa? | Tulang. | Peta. | Tiket.

free-time:
  title: Waktu luang
  patterns:
    being-able:
      name: Menyatakan kemampuan
      shape:
        - S bisa V
        - S tidak bisa V
      notes: ability-with(bisa) helper-before-verb word-before-word(tidak,bisa)
    how-often:
      name: Menyatakan seberapa sering
      shape:
        - S sering V O
        - S V O setiap T
      notes: frequency-before-verb time-after-verb
      forms:
        - hari → setiap hari
        - minggu → seminggu sekali
  sentences:
    being-able.1:
      say: S saya=i | V bisa=can@ability-with(bisa) berenang=swim .
      not: bisa > kenal @ability-with(bisa) / bisa ke @word-not-needed(ke) / adalah bisa @word-not-needed(adalah)
    being-able.2:
      say: S Omar=omar | V bisa=can@ability-with(bisa) bermain=play-music | O gitar=guitar .
      not: bisa bermain > bermain bisa @helper-before-verb / bisa ke bermain @word-not-needed(ke) / kenal bermain @ability-with(bisa)
    being-able.3:
      say: X [ apakah=QUESTION ] | S [ kamu=you ] | V bisa=can@ability-with(bisa) menari=dance ?
    being-able.4:
      say: S ayah=father saya=i>my | V tidak=not bisa=can@ability-with(bisa) bernyanyi=sing .
      not: tidak bisa bernyanyi > bukan bisa bernyanyi @word-for-this-sense(tidak,bukan) / tidak bernyanyi bisa @helper-before-verb / jangan bisa bernyanyi @word-for-this-sense(tidak,jangan)
    being-able.5:
      say: S kami=we:kami+EXCLUSIVE | V bisa=can@ability-with(bisa) datang=come | T besok=tomorrow .
      also: (T S) V
    how-often.1:
      say: S Leo=leo | T sering=often@frequency-before-verb | V bepergian=travel .
      not: sering bepergian > bepergian sering @frequency-before-verb / adalah sering bepergian @word-not-needed(adalah) / di sering bepergian @word-not-needed(di)
    how-often.2:
      say: S saya=i | V membaca=read | T setiap=every@word-before-noun(setiap) hari=day .
      also: (T S) V
      not: setiap hari > hari setiap @word-before-noun(setiap) / setiap hari-hari @singular-after-number / semua hari @word-for-this-sense(setiap,semua)
    how-often.3:
      say: S kami=we:kami+EXCLUSIVE | T kadang-kadang=sometimes@frequency-before-verb | V menonton=watch | O film=movie lama=old:lama .
      also:
        - T S V O
        - S V O T
    how-often.4:
      say: S dia=she | T selalu=always@frequency-before-verb | V mendengarkan=listen | O musik=music | P di=in mobil=car .
      also: (P S) T V O
      not: selalu mendengarkan > mendengarkan selalu @frequency-before-verb / selalu mendengarkan ke @verb-takes-direct-object(mendengarkan) / selalu adalah mendengarkan @word-not-needed(adalah)
    how-often.5:
      say: S mereka=they | V bermain=play | O tenis=tennis | T seminggu=one+week sekali=once@duration-after-verb .
      also:
        - (T S) V O
        - mereka bermain tenis sekali seminggu.
        - sekali seminggu mereka bermain tenis.
        - mereka sekali seminggu bermain tenis.
    story.1:
      say: S Nina=nina | T sering=often | V pergi=go | P ke=to sungai=river , | L2 tetapi=but | S2 dia=she | V2 tidak=not bisa=can berenang=swim .
      clauses: 2=main
    story.2:
      say: S Pak_Silva=mr-silva | V berenang=swim | P di_sana=there | T setiap=every pagi=morning .
    story.3:
      say: X apakah=QUESTION | S Bapak=father:bapak>you | V bisa=can mengajari=teach | O saya=i ?
    story.4:
      say: X bisa=can>yes , | L tapi=but:tapi | S saya=i | Xb juga=also | V perlu=need | O bantuan=help-noun , | S2 saya=i | V2 tidak=not bisa=can mengirim=send | O2 foto=photo .
      clauses: 2=main
    story.5:
      say: S mereka=they | V berlatih=practice-verb | M bersama=together | T setiap=every hari=day Sabtu=saturday .
    story.6:
      say: T sekarang=now | S Nina=nina | V sudah=already bisa=can berenang=swim .
    story.7:
      say: L dan=and | S Pak_Silva=mr-silva | V mengirim=send | O dua_puluh=twenty foto=photo kucingnya=cat+his | T setiap=every hari=day !
  questions:
    - Seberapa sering Nina dan Pak Silva berlatih bersama? | Setiap hari Sabtu. | Setiap pagi. | Setiap hari Minggu.
    - Apa yang ada di foto-foto Pak Silva? | Kucingnya. | Kebunnya. | Sungai.
