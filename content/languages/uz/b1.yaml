people-and-things:
  title: Odamlar va narsalar
  patterns:
    one-who-does:
      name: Shaxs yoki narsani qiladigan ishi orqali tavsiflash
      shape:
        - … V+adigan S V
        - S … V+adigan O V
      notes: relative-before-noun relative-by-verb-form(-adigan)
      forms:
        - tuzatmoq → tuzatadigan mexanik
        - yashamoq → yashaydigan ayol
    thing-acted-on:
      name: Narsani unga qilingan ish orqali tavsiflash
      shape:
        - … V+gan S C
        - S … V+gan O V
      notes: relative-before-noun relative-by-verb-form(-gan)
      forms:
        - Tom pishirdi → Tom pishirgan pirog
        - siz yubordingiz → siz yuborgan hujjat
  sentences:
    one-who-does.1:
      say: S [ men=i ] | O2 eski=old mototsikllarni=motorcycle+PLURAL | V2@relative-before-noun tuzatadigan=repair+RELATIVE@relative-by-verb-form(-adigan) | O [ bir=INDEFINITE ] mexanikni=mechanic | V taniyman=know-person .
      clauses: 2=in-O
      also: O2 V2 O S V
      not: tuzatadigan > tuzatadi / tuzatmoq @relative-by-verb-form(-adigan) / kim tuzatadigan @word-not-needed(kim)
    one-who-does.2:
      say: P2 yuqori_qavatda=upstairs | V2@relative-before-noun yashaydigan=live+RELATIVE@relative-by-verb-form(-ydigan) | S ayol=woman — | C meʼmor=architect .
      clauses: 2=in-S
      not: yashaydigan ayol > ayol yashaydigan @relative-before-noun / yashaydi ayol / yashamoq ayol @relative-by-verb-form(-ydigan)
    one-who-does.3:
      say: S bu=this | P2 orolga=island+to | V2@relative-before-noun boradigan=go+RELATIVE@relative-by-verb-form(-adigan) | C parommi=ferry+QUESTION ?
      clauses: 2=in-C
    one-who-does.4:
      say: E bizga=we+DATIVE | M2 ikki=two tilda=language+in | M2b ravon=fluently | V2@relative-before-noun gapiradigan=speak+RELATIVE@relative-by-verb-form(-adigan) | S koʻngillilar=volunteer+PLURAL | V kerak=need .
      clauses: 2=in-S
      also: M2 M2b V2 S E V
      not: gapiradigan > gapiradiganlar @word-never-changes(gapiradigan) / gapiradi / gapirmoq @relative-by-verb-form(-adigan)
    one-who-does.5:
      say: E qoʻshnilarimning=neighbor+PLURAL+my+GENITIVE | T2 tun=night boʻyi=throughout>all | V2@relative-before-noun vovullaydigan=bark+RELATIVE@relative-by-verb-form(-ydigan) | S kuchukchasi=puppy | V bor=exist>have .
      clauses: 2=in-S
    thing-acted-on.1:
      say: S2 Tom=tom | V2@relative-before-noun pishirgan=bake+RELATIVE@relative-by-verb-form(-gan) | S pirog=pie | C mazali=delicious .
      clauses: 2=in-S
      not: pishirgan > pishirdi / pishirmoq @relative-by-verb-form(-gan) / pishirganni @word-never-changes(pishirgan)
    thing-acted-on.2:
      say: S [ men=i ] | S2 siz=you | V2@relative-before-noun yuborgan=send+RELATIVE@relative-by-verb-form(-gan) | O hujjatni=document | V ocha=open olmayapman=can+not .
      clauses: 2=in-O
      also: S2 V2 O S V
      not: yuborgan hujjatni > hujjatni yuborgan @relative-before-noun / yubordingiz hujjatni @relative-by-verb-form(-gan) / yuborganni hujjatni @word-never-changes(yuborgan)
    thing-acted-on.3:
      say: S Sara=sara | S2 Omar=omar | R2 [ unga=she+to ] | V2@relative-before-noun bergan=give+RELATIVE@relative-by-verb-form(-gan) | O marjonni=necklace | V taqib_olgan=wear:taqmoq .
      clauses: 2=in-O
      also: S R2 S2 V2 O V / S2 V2 O S V
    thing-acted-on.4:
      say: S2 biz=we | V2@relative-before-noun ishga_olgan=hire+RELATIVE@relative-by-verb-form(-gan) | S hisobchi=accountant | C juda=very ishonchli=reliable .
      clauses: 2=in-S
      not: ishga_olgan > ishga_oldik / ishga_olmoq / ishga_olib @relative-by-verb-form(-gan)
    thing-acted-on.5:
      say: S2 sen=you | V2@relative-before-noun sotib_olgan=buy+RELATIVE@relative-by-verb-form(-gan) | S suvenirlar=souvenir+PLURAL | P qayerda=where ?
      clauses: 2=in-S
      also: P S2 V2 S
    story.1:
      say: S Mia=mia | T2 oʻtgan=last-previous qishda=winter | V2@relative-before-noun toʻqigan=knit+RELATIVE | O qoʻlqoplarini=glove+PLURAL+her | V topa=find olmayapti=can+not .
      clauses: 2=in-O
    story.2:
      say: S u=she | O2 hamma_narsani=everything | V2@relative-before-noun payqaydigan=notice+RELATIVE | O qoʻshnisi=neighbor janob_Silvadan=mr-silva+from | V soʻraydi=ask .
      clauses: 2=in-O
    story.3:
      say: S men=i | O2 yumshoq=soft , issiq=warm narsalarni=thing+PLURAL | V2@relative-before-noun oʻgʻirlaydigan=steal+RELATIVE | O bir=INDEFINITE oʻgʻrini=thief | V taniyman=know-person .
      clauses: 2=in-O
    story.4:
      say: P uning=his yertoʻlasida=basement+in | S uchta=three mitti=tiny mushukcha=kitten | Pb qoʻlqoplar=glove+PLURAL ustida=on | V uxlab_yotibdi=sleep .
    story.5:
      say: S Mia=mia | O ularning=their onasini=mother | V kechiradi=forgive | L2 va=and | R2 unga=she+to | O2 sharf=scarf ham=also | V2 olib_keladi=bring .
      clauses: 2=main
  questions:
    - Qoʻlqoplar qayerda? | Yertoʻlada. | Bogʻda. | Karavot tagida.
    - Mia ona mushukka nima olib keladi? | Sharf. | Sut. | Yostiq.

arrangements:
  title: Kelishuvlar
  patterns:
    real-condition:
      name: Shart bajarilsa nima boʻlishini aytish
      shape: agar S V+sa , S V
      notes: condition-with(-sa) clause-before-main
      forms:
        - men → olsam
        - sen → olsang
        - u → olsa
        - biz → olsak
        - siz → olsangiz
    exception-or-requirement:
      name: Yagona istisno yoki talabni aytish
      shape:
        - S V+masa , S V+maydi
        - S V , faqat V+sa boʻlgani
      notes: unless-with(-masa) as-long-as-with(-sa_boʻlgani)
      forms:
        - boʻlmoq → boʻlmasa
        - haydamoq → haydasang boʻlgani
  sentences:
    real-condition.1:
      say: L2 [ agar=if ] | T2 ertaga=tomorrow | S2 yomgʻir=rain>rain-verb | V2 yogʻsa=rain-verb+if@condition-with(-sa) , | S [ biz=we ] | O piknikni=picnic | V bekor_qilamiz=cancel .
      also:
        - T2 L2 S2 V2 , S O V / S O V , L2 T2 S2 V2
        - S , L2 T2 S2 V2 , O V
      not: yogʻsa > yogʻadi / yogʻmoq @condition-with(-sa) / yogʻsak @verb-agrees
    real-condition.2:
      say: L2 [ agar=if ] | T2 bugun=today | V2 roʻyxatdan_oʻtsangiz=register+if+you@condition-with(-sa) , | O chegirma=discount | V olasiz=get+you .
      also: T2 L2 V2 , O V / O V , L2 T2 V2
      not: roʻyxatdan_oʻtsangiz > roʻyxatdan_oʻtasiz / roʻyxatdan_oʻting @condition-with(-sa) / roʻyxatdan_oʻtsang @form-matches-listener
    real-condition.3:
      say: L2 [ agar=if ] | S2 ogʻriq=pain | V2 kuchaysa=grow:kuchaymoq+if>become+bad+if@condition-with(-sa) , | T darhol=immediately | R [ menga=i+to ] | V qoʻngʻiroq_qiling=call+IMPERATIVE .
      also:
        - (L2 S2) V2 , (T R) V
        - (T R) V , L2 S2 V2
    real-condition.4:
      say: L2 [ agar=if ] | S2 Leo=leo | O2 viza=visa | V2 olsa=get+if@condition-with(-sa) , | P Hindistonga=india+to | V uchadi=fly+he .
      also:
        - S2 L2 O2 V2 , P V
        - Leo Hindistonga uchadi, agar viza olsa.
        - agar viza olsa, Leo Hindistonga uchadi.
      not: olsa > oladi / oldi @condition-with(-sa) / olsam @verb-agrees
    real-condition.5:
      say: L2 [ agar=if ] | S2 sandallar=sandal+PLURAL | V2 toʻgʻri_kelmasa=fit+not+if@condition-with(-sa) , | O pulimni=money+my>refund | V qaytarib_olishim=get:qaytarib_olmoq+i mumkinmi=can:mumkin+QUESTION ?
      also: S2 L2 V2 , O V / O V , L2 S2 V2
    exception-or-requirement.1:
      say: C2 shoshilinch=urgent | V2 boʻlmasa=be+unless@unless-with(-masa) , | S [ men=i ] | R [ senga=you+to ] | V qoʻngʻiroq_qilmayman=call+not .
      also:
        - (S R C2 V2 , / S C2 V2 , R / C2 V2 , R S) V
        - S R V , C2 V2
      not: boʻlmasa > emas boʻlsa / boʻlsa emas @negative-in-verb / boʻlmaydi @unless-with(-masa)
    exception-or-requirement.2:
      say: O furgonimni=van+my | V olib_turishing=borrow+you mumkin=may-allowed , | L2 [ faqat=only ] | M2 ehtiyotkorlik_bilan=carefully | V2 haydasang=drive+if+you boʻlgani=as-long-as@as-long-as-with(-sa_boʻlgani) .
      also:
        - ehtiyotkorlik bilan haydasang, furgonimni olib turishing mumkin.
        - faqat ehtiyotkorlik bilan haydasang, furgonimni olib turishing mumkin.
        - furgonimni ehtiyotkorlik bilan haydasang, olib turishing mumkin.
        - L2 M2 V2 , O V
        - furgonimni olib turishing mumkin, faqat ehtiyotkorlik bilan haydasang.
        - furgonimni faqat ehtiyotkorlik bilan haydasang, olib turishing mumkin.
      not: haydasang > haydading / haydamoq / haydash @verb-form-before(boʻlgani,CONDITIONAL)
    exception-or-requirement.3:
      say: T2 [ oldindan=beforehand>reservation ] | V2 band_qilmasak=book-verb+unless+we>reservation+unless+we@unless-with(-masa) , | R [ bizga=we+to ] | O stol=table | V berishmaydi=give+not+they>get+not .
      also:
        - T2 O V2 , R V
        - R O V , T2 V2 / R T2 V2 , O V
    exception-or-requirement.4:
      say: S istalgan=any:istalgan xostel=hostel | V boʻlaveradi=fine-acceptable:boʻlaveradi , | L2 [ faqat=only ] | C2 toza=clean | V2 boʻlsa=be+if boʻlgani=as-long-as@as-long-as-with(-sa_boʻlgani) .
      also:
        - L2 C2 V2 , S V
        - faqat toza boʻlsa, istalgan xostel boʻlaveradi.
        - istalgan xostel boʻlaveradi, faqat toza boʻlsa.
        - istalgan xostel, faqat toza boʻlsa, boʻlaveradi.
      not: boʻlsa boʻlgani > boʻlish boʻlgani / boʻlmoq boʻlgani @verb-form-before(boʻlgani,CONDITIONAL) / boʻlsam boʻlgani @verb-agrees
    exception-or-requirement.5:
      say: L2 [ agar=if ] | S2 boʻron=storm | V2 boʻlmasa=be+unless>exist+unless@unless-with(-masa) , | S orkestr=orchestra | P ochiq_havoda=outdoors | V chaladi=play-music .
      also: S , L2 S2 V2 , P V / S P V , L2 S2 V2
    story.1:
      say: T2 shanba=saturday kuni=day | V2 bolaga_qarab_tursang=babysit+if+you , | R senga=you+to | O kechki_ovqat=dinner | V pishirib_beraman=cook+i .
    story.2:
      say: S Nina=nina | V ikkilanadi=hesitate , | L2 chunki=because | O2 uning=his dahshatli=horrible karam=cabbage shoʻrvasini=soup | T2 hali_ham=still | V2 eslaydi=remember+she .
    story.3:
      say: V2 yordam_bermasang=help+unless+you , | S Sara=sara ikkalamiz=both+we>i | O jaz=jazz konsertini=concert | V oʻtkazib_yuboramiz=miss-event .
    story.4:
      say: V kelaman=come+i , | L2 faqat=only | O2 ovqat=food pishirmaslikka=cook+not | V2 vaʼda_bersang=promise+if+you boʻlgani=as-long-as !
    story.5:
      say: T shanba=saturday kuni=day | S Omar=omar | O pitsa=pizza | V buyurtma_qiladi=order , | S2 qizi=daughter+his | L2 esa=whereas>and | R2 Ninaga=nina+to | M2 chin_dildan=warmly | V2 rahmat_aytadi=thank .
      clauses: 2=main
  questions:
    - Omar bilan Sara qayerga bormoqchi? | Konsertga. | Toʻyga. | Restoranga.
    - Omar nimaga vaʼda berishi kerak? | Ovqat pishirmaslikka. | Kechikmaslikka. | Qoʻshiq aytmaslikka.

what-happened:
  title: Nima boʻldi
  patterns:
    background-and-event:
      name: Voqea paytida nima boʻlayotganini aytish
      shape:
        - S V+ganda S V+ayotgan edi
        - S V+ayotganda S V+di
      notes: background-and-event(-yotgan,-di) when-with(-ganda)
      forms:
        - oʻtmoq → oʻtayotgan edik
        - uxlamoq → uxlayotganda
    before-after-doing:
      name: Bir ishni boshqasidan oldin yoki keyin qilish
      shape:
        - V+ishdan oldin S V
        - V+gandan keyin S V
      notes: before-with(-ishdan_oldin) after-with(-gandan_keyin) linker-last
      forms:
        - bormoq → borishdan oldin
        - erimoq → erigandan keyin
  sentences:
    background-and-event.1:
      say: S2 telefon=phone | V2 jiringlaganda=ring-verb+when-link@when-with(-ganda) | S [ men=i ] | O koʻylak=shirt | V dazmollayotgan=iron-verb+PROGRESSIVE@progressive-with(-yotgan) edim=PAST .
      also: S S2 V2 O V
      not: dazmollayotgan edim > dazmollayapman edim @one-verb-changes / dazmollayotgan edi @verb-agrees / edim dazmollayotgan @helper-after-verb
    background-and-event.2:
      say: S Nina=nina | O2 tennis=tennis | V2 oʻynayotganda=play+while@background-and-event(-yotganda,-di) | O bilagini=wrist+her | V shikastlab_oldi=hurt-injure+PAST .
      also: O2 V2 S O V / S O O2 V2 V
      not: oʻynayotganda > oʻynayaptida / oʻynayotganni / oʻynamoq @when-with(-yotganda)
    background-and-event.3:
      say: S2 dvigatel=engine | V2 toʻxtab_qolganda=stop+when-link | S [ biz=we ] | P koʻprikdan=bridge+ABLATIVE | V oʻtayotgan=cross:oʻtmoq+PROGRESSIVE@progressive-with(-yotgan) edik=PAST .
      also: S S2 V2 P V
      not: edik > edi / edim / edimiz @verb-agrees
    background-and-event.4:
      say: S2 hamma=everyone | V2 uxlayotganda=sleep+while@background-and-event(-yotganda,-di) | P uyga=house+to | S oʻgʻri=burglar | V kirdi=enter+PAST .
      also: (S2-V2 P S) V
    background-and-event.5:
      say: O2 portlashni=explosion | V2 eshitganingizda=hear+you+when-link | S [ siz=you ] | O nima=what | V qilayotgan=do+PROGRESSIVE@progressive-with(-yotgan) edingiz=PAST ?
      also: S O2 V2 O V
    before-after-doing.1:
      say: O2 yaraga=wound+to | V2 tegishdan=touch+ABLATIVE | L2 oldin=before@before-with(oldin) | O qoʻllaringni=hand+PLURAL+your | V yuv=wash+IMPERATIVE .
      also: O O2 V2 L2 V
      not: tegishdan oldin > tegish oldin / tegishga oldin @postposition-takes-case(oldin,ABLATIVE) / oldin tegishdan @linker-last
    before-after-doing.2:
      say: S Mia=mia | O2 chamadonini=suitcase+her | V2 boʻshatgandan=unpack+ABLATIVE | L2 keyin=after@after-with(keyin) | M biroz=some>short | V mizgʻib_oldi=sleep:mizgʻimoq+PAST>take+nap .
      also: O2 V2 L2 S M V
      not: boʻshatgandan > boʻshatgan / boʻshatganga / boʻshatmoq @postposition-takes-case(keyin,ABLATIVE)
    before-after-doing.3:
      say: S [ men=i ] | P2 baliq_oviga=fish-verb+to | V2 borishdan=go+ABLATIVE | L2 oldin=before@before-with(oldin) | T doim=always | O ob-havo_maʼlumotini=forecast | V tekshiraman=check .
      also: (S P2-V2-L2) (T O) V / (S T) P2 V2 L2 O V / S O (T P2-V2-L2) V
    before-after-doing.4:
      say: S2 sariyogʻ=butter | V2 erigandan=melt+ABLATIVE | L2 keyin=after@after-with(keyin) | O qolgan=other:qolgan masalliqlarni=ingredient+PLURAL | V qoʻsh=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: erigandan keyin > keyin erigandan @linker-last / erigan keyin / eriganni keyin @postposition-takes-case(keyin,ABLATIVE)
    before-after-doing.5:
      say: S [ ular=they ] | O2 kelishuvni=agreement | V2 imzolashdan=sign+ABLATIVE | L2 oldin=before@before-with(oldin) | O [ uni=it ] | V muhokama_qilishdi=discuss+PAST .
      also: O2 V2 L2 S O V / (S V2-L2) O2 V / S O2 O V2 L2 V / (S O-V2-L2) O2 V
    story.1:
      say: S Leo=leo | P2 aeroportda=airport+at | M2 Mia=mia bilan=with | V2 kutib_turganida=wait+when-link | O bir=INDEFINITE muammoni=problem | V payqab_qoldi=notice+PAST .
    story.2:
      say: P2 uydan=home+from | V2 chiqishdan=exit>leave | L2 oldin=before | O pasportimni=passport+my | P ishonchli=reliable>safe joyga=place+to | V qoʻygan=put edim=PAST+i , | L3 lekin=but | P3 qayerga=where-to>where ?
      clauses: 3=main
    story.3:
      say: S Mia=mia | O2 uning=his barcha=all yuklarini=luggage | V2 titkilab_chiqqandan=search-through | L2 keyin=after | V3 xoʻrsinib=sigh+CONVERB , | V oʻtirdi=sit-down+PAST .
    story.4:
      say: S2 Leo=leo | O2 taksi=taxi | V2 chaqirayotganda=call:chaqirmoq+while | S Mia=mia>she | M birdan=suddenly | V qiqirlab_yubordi=giggle+PAST .
    story.5:
      say: P narigi=other:narigi qoʻlingda=hand+your+in | O nima=what | V ushlab_turibsan=hold+you ?
  questions:
    - Pasport qayerda edi? | Leoning qoʻlida. | Leoning yuklari orasida. | Leoning uyida.
    - Mia qiqirlab yuborganda Leo nima qilayotgan edi? | Taksi chaqirayotgan edi. | Chipta olayotgan edi. | Chamadon ochayotgan edi.

goals:
  title: Maqsadlar
  patterns:
    own-purpose:
      name: Ishni nima uchun qilayotganingizni aytish
      shape: S O V+ish uchun V
      notes: purpose-with(uchun) verb-form-before(uchun,VERBAL_NOUN)
      forms:
        - ochmoq → ochish uchun
        - tasdiqlamoq → tasdiqlash uchun
    purpose-for-others:
      name: Ishni boshqa birov uchun qilish
      shape:
        - S V+ishi uchun S V
        - S V+sin deb S V
      notes: purpose-for-other-with(uchun) purpose-for-other-with(-sin_deb)
      forms:
        - men → olishim uchun
        - siz → yiqilmasligingiz uchun
        - u → eshitmasin deb
  sentences:
    own-purpose.1:
      say: S Tom=tom | O2 restoran=restaurant | V2 ochish=open+VERBAL_NOUN | L2 uchun=so-that@purpose-with(uchun) | O pul=money | V yigʻyapti=collect>save-money .
      also: O2 V2 L2 S O V
      not: ochish uchun > uchun ochish @linker-last / ochadi uchun / ochib uchun @verb-form-before(uchun,VERBAL_NOUN)
    own-purpose.2:
      say: S [ men=i ] | O2 stressni=stress | V2 kamaytirish=reduce+VERBAL_NOUN | L2 uchun=so-that@purpose-with(uchun) | O yoga=yoga bilan=with | V shugʻullanaman=do:shugʻullanmoq .
      also: O2 V2 L2 S O V / S O O2 V2 L2 V
      not: kamaytirish > kamaytiraman / kamaytirib / kamaytir @verb-form-before(uchun,VERBAL_NOUN)
    own-purpose.3:
      say: S Nina=nina | O2 stipendiya=scholarship | V2 olish=get+VERBAL_NOUN | L2 uchun=so-that@purpose-with(uchun) | M astoydil=hard-adv | V oʻqiyapti=study .
      also: O2 V2 L2 S M V
    own-purpose.4:
      say: S [ biz=we ] | O2 quyosh_chiqishini=sunrise | V2 tomosha_qilish=watch+VERBAL_NOUN | L2 uchun=so-that@purpose-with(uchun) | P tepalikka=hill+to | V chiqdik=climb+PAST .
      also: O2 V2 L2 S P V / (S P) O2 V2 L2 V
    own-purpose.5:
      say: O2 toʻlovni=payment | V2 tasdiqlash=confirm+VERBAL_NOUN | L2 uchun=so-that@purpose-with(uchun) | O yashil=green tugmani=button | V bosing=press+IMPERATIVE .
      also: O O2 V2 L2 V
      not: tasdiqlash uchun > uchun tasdiqlash @linker-last / tasdiqlang uchun / tasdiqlaysiz uchun @verb-form-before(uchun,VERBAL_NOUN)
    purpose-for-others.1:
      say: S2 [ men=i ] | O2 hammasini=everything:hammasi | V2 tarjima_qila=translate olishim=can+VERBAL_NOUN | L2 uchun=so-that@purpose-for-other-with(uchun) | M sekin=slowly | V gapiring=speak+IMPERATIVE .
      also:
        - O2 S2 V2 L2 M V
        - M V , S2 O2 V2 L2
      not: olishim > olaman / olib @verb-form-before(uchun,VERBAL_NOUN) / olishi @verb-agrees
    purpose-for-others.2:
      say: S2 Sara=sara | V2 uxlay=sleep olishi=can+VERBAL_NOUN | L2 uchun=so-that@purpose-for-other-with(uchun) | S Omar=omar | O pardalarni=curtain+PLURAL | V yopdi=close+PAST .
      also: S (S2-V2-L2 O) V
      not: olishi uchun > oladi uchun @verb-form-before(uchun,VERBAL_NOUN) / olishim uchun @verb-agrees / uchun olishi @linker-last
    purpose-for-others.3:
      say: S2 [ siz=you ] | V2 yiqilmasligingiz=fall+not+VERBAL_NOUN | L2 uchun=so-that@purpose-for-other-with(uchun) | S [ men=i ] | O narvonni=ladder | V ushlab_turaman=hold .
      also: S (S2-V2-L2 O) V / S2 V2 L2 O S V
    purpose-for-others.4:
      say: S2 bolalar=child+PLURAL | O2 [ bizni=we+ACCUSATIVE ] | V2 eshitmasin=hear+not+OPTATIVE | L2 deb=so-that:deb@purpose-for-other-with(deb) | V pichirlashyapmiz=whisper+we .
      also:
        - O2 S2 V2 L2 V
        - V , S2 O2 V2 L2
      not: eshitmasin deb > deb eshitmasin @linker-last / eshitmasin uchun @fixed-pair(-sin,deb) / eshitmaslik deb @verb-form-before(deb,OPTATIVE)
    purpose-for-others.5:
      say: S2 hamma=everyone | V2 tushunishi=understand+VERBAL_NOUN | L2 uchun=so-that@purpose-for-other-with(uchun) | S [ u=she ] | O sxema=diagram | V chizdi=draw+PAST .
      also: S S2 V2 L2 O V
    story.1:
      say: S Tom=tom | R2 yangi=new restoraniga=restaurant+his+for | O2 uskuna=equipment | V2 sotib_olish=buy | L2 uchun=so-that | O furgonini=van+his | V sotadi=sell .
    story.2:
      say: T birinchi=first oqshomda=evening | P mahallada=neighborhood+in | S elektr=electricity | V boʻlmaydi=be+not>exist+none .
    story.3:
      say: S2 Tom=tom | V2 ovqat=food pishira=cook olishi=can | L2 uchun=so-that | S janob_Silva=mr-silva | O sham=candle | V olib_keladi=bring .
    story.4:
      say: S koʻchadagi=street+on yagona=only-adj yorugʻ=bright deraza=window | T tez_orada=soon | O qiziquvchan=curious olomonni=crowd | V oʻziga=self jalb_qiladi=attract .
    story.5:
      say: T ertasi=next:ertasi oqshom=evening | O chiroqlarni=light-lamp+PLURAL | S Tomning=tom+GENITIVE oʻzi=self | V oʻchiradi=turn-off .
  questions:
    - Tom nimasini sotadi? | Furgonini. | Plitasini. | Kvartirasini.
    - Odamlarni restoranga nima jalb qiladi? | Derazadagi yorugʻlik. | Ovqatning hidi. | Arzon narxlar.

passing-it-on:
  title: Gapni yetkazish
  patterns:
    reporting-statements:
      name: Birovning gapini yetkazish
      shape:
        - S … V+ganini aytdi
        - S … C ekanini aytdi
        - S … deb aytdi
      notes: that-clause-with(ekanini) subject-as-owner content-before-verb
      forms:
        - toydi → toyganini
        - kechikadi → kechikishini
        - bor → borligini
    question-inside:
      name: Savolni gap ichiga kiritish
      shape:
        - S qayerda ekanini V
        - … C+mi deb soʻradi
      notes: indirect-question-with(ekanini) indirect-question-with(-mi_deb) content-before-verb
      forms:
        - qayerda → qayerda ekanini
        - qancha turadi → qancha turishini
        - keldimi → kelgan-kelmaganini
  sentences:
    reporting-statements.1:
      say: S Sara=sara | S2 [ oʻzining=self+GENITIVE>she ] | V2 holdan_toyganini=exhausted+be+that-clause@subject-as-owner | V aytdi=say+PAST .
      clauses: 2=O
      also: S2 V2 S V
      not: holdan_toyganini > holdan_toydi / holdan_toyganimni @subject-as-owner / holdan_toygani @object-case(ACCUSATIVE)
    reporting-statements.2:
      say: S uy_egasi=landlord | R menga=i+to | S2 elektr=electricity [ ham=also ] | P2 ijara_haqiga=rent-noun+to | V2 kirishini=enter+that-clause>include+that-clause@that-clause-with(-ishini) | V aytdi=tell+PAST .
      clauses: 2=O
      also:
        - (S R) (S2 P2) V2 V / S (S2 P2) V2 R V
        - (S2 P2) V2 (S R) V
      not: kirishini > kiradi / kirmoq @that-clause-with(-ishini) / kirishi @object-case(ACCUSATIVE)
    reporting-statements.3:
      say: S Nina=nina | O2 yeryongʻoqqa=peanut+to | S2 allergiyasi=allergic | V2 borligini=exist+that-clause>be+that-clause@that-clause-with(-ligini) | V aytyapti=say .
      clauses: 2=O
      also: O2 S2 V2 S V
    reporting-statements.4:
      say: S [ sen=you ] | R [ menga=i+to ] | S2 sous=sauce | C2 achchiq=spicy emas=not@reported-tense-stays | L2@quotative-after-quote(deb) deb=that-clause@that-clause-with(deb) | V aytganding-ku=tell+PAST+EMPHASIS !
      clauses: 2=O
      also: R S S2 C2 L2 V / S S2 C2 L2 R V / S2 C2 L2 S R V
    reporting-statements.5:
      say: S aviakompaniya=airline | S2 reysning=flight+GENITIVE | V2 kechikishini=late+be+that-clause@subject-as-owner | V eʼlon_qildi=announce+PAST .
      clauses: 2=O
      also: S2 V2 S V
      not: kechikishini > kechikadi / kechikmoq @subject-as-owner / kechikishi @object-case(ACCUSATIVE)
    question-inside.1:
      say: S2 eng=most yaqin=near-adj dorixona=pharmacy | P2 qayerda=where | V2 ekanini=be+ACCUSATIVE@indirect-question-with(ekanini) | V bilasizmi=know+you+QUESTION ?
      clauses: 2=O
      also:
        - eng yaqin dorixona qayerda, bilasizmi?
        - bilasizmi, eng yaqin dorixona qayerda?
      not: ekanini > ekani / ekaniga / ekanining @object-case(ACCUSATIVE)
    question-inside.2:
      say: S Mia=mia | S2 yetkazib_berish=delivery | C2 bepulmi=free-of-charge+whether@indirect-question-with(-mi_deb) | L2@quotative-after-quote(deb) deb=QUOTATIVE | V soʻradi=ask+PAST .
      clauses: 2=O
      also: S2 C2 , L2 V S / S2 C2 L2 S V
      not: bepulmi deb > deb bepulmi @quotative-after-quote(deb) / agar bepul / bepulmi demoq @indirect-question-with(-mi_deb)
    question-inside.3:
      say: S [ men=i ] | S2 sugʻurta=insurance | M2 qancha=how-much | V2 turishini=cost+ACCUSATIVE@indirect-question-with(-ishini) | V eslay=remember olmayapman=can+not .
      clauses: 2=O
      also: S2 M2 V2 S V
      not: turishini > turishi / turishiga / turmoq @object-case(ACCUSATIVE)
    question-inside.4:
      say: S professor=professor | S2 tajriba=experiment | M2 nega=why | V2 muvaffaqiyatsizlikka_uchraganini=fail+ACCUSATIVE@indirect-question-with(-ganini) | V tushuntirdi=explain+PAST .
      clauses: 2=O
      also: S M2 S2 V2 V / (S2 M2) V2 S V
    question-inside.5:
      say: S2 posilkam=package+my | V2 kelgan-kelmaganini=arrive:kelmoq+whether@question-by-alternatives(kelgan-kelmaganini) | V tekshirib_bera=check olasizmi=can+you+QUESTION ?
      clauses: 2=O
    story.1:
      say: S Leo=leo | R Tomga=tom+to | T2 bugun_kechqurun=tonight | S2 mashhur=famous restoran=restaurant>food tanqidchisi=critic | V2 kelishini=come+that-clause | V aytadi=tell .
      clauses: 2=O
    story.2:
      say: S Tom=tom | S2 tanqidchi=critic | C2 kim=who | V2 ekanini=be | V bilmaydi=know+not , | L3 shuning_uchun=so | R3 har_bir=every mehmonga=guest+to | O3 bepul=free-of-charge shirinlik=dessert | V3 beradi=give>get .
      clauses: 2=O 3=main
    story.3:
      say: T yarim_tunda=midnight+at | S Leo=leo | V2 qoʻngʻiroq_qilib=call+CONVERB , | S3 oqshom=evening | M3 yaxshi=well | V3 oʻtdimi=pass+whether>go+whether | L3 deb=QUOTATIVE | V soʻraydi=ask .
      clauses: 3=O
    story.4:
      say: S hamma=everyone | C juda=very xursand=delighted | V boʻldi=be+PAST , | L2 lekin=but | S2 mehmonlarning=guest+GENITIVE qaysi_biri=which | C2 tanqidchi=critic | V2 edi=be+PAST ?
      clauses: 2=main
    story.5:
      say: X kechirasan=sorry , | O sanalarni=date+PLURAL | V adashtiribman=confuse-mix-up+i+EVIDENTIAL , | S2 tanqidchi=critic | T2 ertaga=tomorrow | V2 kelar=come ekan=EVIDENTIAL .
      clauses: 2=main
  questions:
    - Tom har bir mehmonga nima beradi? | Shirinlik. | Qahva. | Chegirma.
    - Leo nega kechirim soʻraydi? | Kunni adashtirgani uchun. | Pul toʻlashni unutgani uchun. | Tomni uygʻotib yuborgani uchun.

at-work:
  title: Ishda
  patterns:
    asking-someone-to:
      name: Birovdan ish soʻrash yoki unga buyurish
      shape:
        - S R+dan O V+ishni iltimos qildi
        - S R+ga O V+ishni buyurdi
      notes: ask-someone-with(-ishni) content-before-verb
      forms:
        - tayyorlamoq → tayyorlashni
        - boʻlmoq → boʻlmaslikni
        - men → qatnashishimni
    how-long-since:
      name: Qancha vaqtdan va qachondan beri ekanini aytish
      shape:
        - S T+dan beri V+yapti
        - S V+ganidan beri …
      notes: since-with(beri) postposition-takes-case(beri,ABLATIVE) present-for-continuing
      forms:
        - olti yil → olti yildan beri
        - yopilmoq → yopilganidan beri
  sentences:
    asking-someone-to.1:
      say: S Novak_xonim=ms-novak | R Miadan=mia+from@verb-takes-case(iltimos_qilmoq,ABLATIVE) | O2 taqdimot=presentation | V2 tayyorlashni=prepare+VERBAL_NOUN@ask-someone-with(-shni) | V iltimos_qildi=ask-request+PAST .
      clauses: 2=O
      also:
        - S O2 V2 R V / R S O2 V2 V
        - O2 V2 S R V
      not: tayyorlashni > tayyorlaydi / tayyorlamoq / tayyorlashda @ask-someone-with(-shni)
    asking-someone-to.2:
      say: S boshligʻim=boss+my | R [ menga=i+to ] | O2 saytni=website | V2 yangilashni=update+VERBAL_NOUN@ask-someone-with(-shni) | V buyurdi=tell-instruct+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: menga > meni / mendan / men @verb-takes-case(buyurmoq,DATIVE)
    asking-someone-to.3:
      say: S [ siz=you ] | S2 [ mening=i+GENITIVE ] | O2 majlisda=meeting+in | V2 qatnashishimni=attend+i@subject-as-owner | V xohlaysizmi=want+QUESTION ?
      clauses: 2=O
      also:
        - S O2 S2 V2 V
        - S2 O2 V2 S V
      not: qatnashishimni > qatnashaman / qatnashishini @subject-as-owner / qatnashishim @object-case(ACCUSATIVE)
    asking-someone-to.4:
      say: S Omar=omar | R oʻquvchilariga=student:oʻquvchi+PLURAL+his+to | V2 gapini_boʻlmaslikni=interrupt+not+he@ask-someone-with(-maslikni) | V aytdi=tell+PAST>tell-instruct .
      clauses: 2=O
      also: S V2 R V / R S V2 V
    asking-someone-to.5:
      say: X [ iltimos=please ] , | R ulardan=they+from | O2 tovarlarni=goods | T2 dushanba=monday [ kuni=day ] | V2 yetkazib_berishni=deliver+VERBAL_NOUN@ask-someone-with(-ishni) | V soʻrang=ask+IMPERATIVE>ask-request .
      clauses: 2=O
      also:
        - X , (R (O2 T2)-V2) V / R (O2 T2) V2 V , X
        - R , X , (O2 T2) V2 V / (O2 T2) V2 R V , X
    how-long-since.1:
      say: S Sara=sara | T olti=six yildan=year+ABLATIVE beri=since>for-duration@since-with(beri) | P shu=this:shu klinikada=clinic+at | V ishlaydi=work@present-for-continuing .
      also: (S T P) V
      not: yildan beri > yil beri / yilga beri @postposition-takes-case(beri,ABLATIVE) / beri yildan @word-after-noun(beri)
    how-long-since.2:
      say: S [ siz=you ] | T qachondan=when+ABLATIVE>how-long beri=since@since-with(beri) | C jurnalistsiz=journalist+be ?
      also: T S C
    how-long-since.3:
      say: S [ biz=we ] | O qaroringizni=decision+your | T seshanbadan=tuesday+ABLATIVE beri=since@since-with(beri) | V kutyapmiz=wait@present-for-continuing .
      also: (S O T) V
      not: seshanbadan > seshanba / seshanbada / seshanbaga @postposition-takes-case(beri,ABLATIVE)
    how-long-since.4:
      say: S2 zavod=factory | V2 yopilganidan=close:yopilmoq+ABLATIVE | L2 beri=since@since-with(beri) | S [ u=he ] | C ishsiz=unemployed .
      also: S S2 V2 L2 C
      not: yopilganidan > yopildi / yopilgan / yopilganida @postposition-takes-case(beri,ABLATIVE)
    how-long-since.5:
      say: S [ men=i ] | O bu=this natijalarni=result+PLURAL | T uch=three soatdan=hour+ABLATIVE beri=since>for-duration@since-with(beri) | V tahlil_qilyapman=analyze@present-for-continuing .
      also: (S O T) V
    story.1:
      say: S Novak_xonim=ms-novak | R Miadan=mia+from | R2 novvoyxona=bakery uchun=for | O2 logotip=logo | V2 yaratishni=create>design-verb | V iltimos_qiladi=ask-request .
      clauses: 2=O
    story.2:
      say: T dushanbadan=monday beri=since | V chizyapman=draw+i , | L2 lekin=but>and | S2 hamma=every:hamma gʻoyalarim=idea+my | C2 yaroqsiz=useless !
      clauses: 2=main
    story.3:
      say: S Novak_xonim=ms-novak | O oʻnta=ten rasmni=drawing | V rad_etadi=reject , | L2 lekin=but | O2 oddiy=plain jigarrang=brown doiraga=circle+to | V2 tikilib_qoladi=stare .
      clauses: 2=main
    story.4:
      say: O2 mana_shu=this:mana_shu ajoyib=magnificent pechenyeni=cookie | R2 novvoyga=baker+to | V2 yuborishingizni=send+you | V xohlayman=want+i .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V bosh_irgʻaydi=nod | L2 va=and | O3 shu=this:shu izni=mark | V3@relative-before-noun qoldirgan=leave-behind+RELATIVE | R2 qahva=coffee piyolasiga=cup+to | M2 ichida=inside:ich>secretly | V2 rahmat_aytadi=thank .
      clauses: 2=main 3=in-R2
  questions:
    - Logotip kimga kerak? | Novvoyga. | Shifokorga. | Sartaroshga.
    - Jigarrang doira nimaning izi edi? | Qahva piyolasining. | Singan ruchkaning. | Shokoladli pechenyening.

then-and-now:
  title: Ilgari va hozir
  patterns:
    past-habits:
      name: Oʻtmishdagi odatlar haqida gapirish
      shape:
        - S O V+ar edi
        - S O V+mas edi
      notes: past-habit-with(-ar_edi) one-verb-changes
      forms:
        - chalmoq → chalar edim
        - qulflamoq → qulflar edi, qulflamas edi
    start-stop-become:
      name: Boshlash, toʻxtatish va oʻzgarish
      shape:
        - S V+a boshladi
        - S V+may qoʻydi
        - S V+ishni bas qildi
        - S C boʻldi
      notes: start-stop-with(-a_boshlamoq) start-stop-with(-may_qoʻymoq) become-with(boʻlmoq)
      forms:
        - bormoq → bora boshladi
        - yoʻtalmoq → yoʻtalmay qoʻydi
  sentences:
    past-habits.1:
      say: S [ men=i ] | T [ ilgari=formerly ] | Tb har=every kuni=day | O fleyta=flute | V chalar=play-music+HABITUAL@past-habit-with(-ar_edi) edim=PAST .
      also:
        - T (S Tb) O V
        - S Tb T O V
      not: chalar edim > chalaman edim @one-verb-changes / chalar edi @verb-agrees / edim chalar @helper-after-verb
    past-habits.2:
      say: S janob_Silva=mr-silva | O kemalar=ship+PLURAL uchun=for dvigatel=engine | V loyihalashtirar=design-verb+HABITUAL@past-habit-with(-ar_edi) edi=PAST .
    past-habits.3:
      say: S [ biz=we ] | P sharshara=waterfall yaqinida=near | V suzar=swim+HABITUAL@past-habit-with(-ar_edi) edik=PAST .
      also: P S V
      not: suzar edik > suzamiz edik @one-verb-changes / suzmoq edik @past-habit-with(-ar_edi) / suzar edim @verb-agrees
    past-habits.4:
      say: S [ siz=you ] | T [ ilgari=formerly ] | O otkritka=postcard | V yigʻarmidingiz=collect+HABITUAL+PAST+QUESTION@past-habit-with(-ar_edi) ?
      also: T S O V
    past-habits.5:
      say: S ota-onam=parent+my | O eshikni=door | V qulflashmas=lock+not+HABITUAL@past-habit-with(-mas_edi) edi=PAST .
      also: O S V
      not: qulflashmas edi > qulflashar emas edi @negative-in-verb / qulflashmas edim @verb-agrees / edi qulflashmas @helper-after-verb
    start-stop-become.1:
      say: S Mia=mia | P sport_zaliga=gym+to | V bora=go+CONVERB boshladi=start+PAST@start-stop-with(boshlamoq) .
      also: P S V
      not: bora boshladi > boshladi bora @helper-after-verb / bormoq boshladi @verb-form-before(boshlamoq,CONVERB) / bordi boshladi @one-verb-changes
    start-stop-become.2:
      say: S qizingiz=daughter+your | T tunda=night+at | V yoʻtalmay=cough+NEGATIVE qoʻydimi=put+QUESTION>stop-doing@start-stop-with(-may_qoʻymoq) ?
      also: T S V
    start-stop-become.3:
      say: S Nina=nina | T oʻqishni_bitirgandan=graduation keyin=after | C tadqiqotchi=researcher | V boʻlmoqchi=become+want@become-with(boʻlmoq) .
      also: T S C V
      not: tadqiqotchi > tadqiqotchini / tadqiqotchiga / tadqiqotchida @complement-case(NOMINATIVE)
    start-stop-become.4:
      say: S [ men=i ] | O soqol_olishni=shave+VERBAL_NOUN | V bas_qildim=stop-doing+PAST@start-stop-with(bas_qilmoq) , | L2 chunki=because | O2 soqol=beard | V2 qoʻymoqchi=put+want edim=PAST .
      also: O V , L2 S O2 V2
      not: soqol_olishni > soqol_olmoq / soqol_olaman / soqol_olishga @verb-takes-case(bas_qilmoq,ACCUSATIVE)
    start-stop-become.5:
      say: P bu=this mintaqada=region+in | S iqlim=climate | C [ tobora=more:tobora ] quruqroq=dry+COMPARATIVE | V boʻlib=become@become-with(boʻlmoq) boryapti=PROGRESSIVE@compound-verb-nuance(bormoq) .
      also: S P C V
    story.1:
      say: S janob_Silva=mr-silva | P favvora=fountain yonida=next-to | M rafiqasi=wife:rafiqa+his bilan=with | V raqsga_tushar=dance+HABITUAL edi=PAST .
    story.2:
      say: S2 rafiqasi=wife:rafiqa+his>she | V2 vafot_etgandan=die | L2 keyin=after | S u=he | P oʻsha_yerga=there:oʻsha_yerda | V bormay=go qoʻydi=put+PAST>stop-doing | L3 va=and | V3 yolgʻizlanib_qoldi=lonely+become .
      clauses: 3=main
    story.3:
      say: T bir=one yakshanba=sunday kuni=day | S Omar=omar | O uni=he | P oʻsha_yerga=there:oʻsha_yerda | V olib_boradi=take-somewhere | L2 va=and | O2 marhumaning=her:marhumaning sevimli=favorite qoʻshigʻini=song | V2 chala=play-music boshlaydi=start .
      clauses: 2=main
    story.4:
      say: S Omarning=omar+GENITIVE kichkina=small:kichkina qizi=daughter | O janob_Silvaning=mr-silva+GENITIVE qoʻllaridan=hand+PLURAL | V ushlab_oladi=grab | L2 va=and | S2 ular=they | V2 raqsga_tushishadi=dance .
      clauses: 2=main
    story.5:
      say: S rafiqam=wife:rafiqa+my ham=also | O oyogʻimni=foot+my | V bosib_olar=step-verb+HABITUAL edi=PAST !
  questions:
    - Janob Silva rafiqasi bilan qayerda raqsga tushar edi? | Favvora yonida. | Koʻprik ustida. | Oʻz bogʻida.
    - Hozir janob Silva bilan kim raqsga tushyapti? | Omarning qizi. | Omarning xotini. | Omarning onasi.

the-news:
  title: Yangiliklar
  patterns:
    what-was-done:
      name: Narsaga nima qilinganini aytish
      shape:
        - S V+ildi
        - S V+indi
        - S V+ndi
      notes: passive-with(-il) passive-with(-in)
      forms:
        - qurmoq → qurildi
        - topmoq → topildi
        - olmoq → olindi
        - shikastlamoq → shikastlandi
    people-in-general:
      name: Umuman odamlar nima qilishini aytish
      shape:
        - P O V+ishadi
        - odamlar O V
        - O V+maslik kerak
      notes: people-in-general-with(-ishadi) people-in-general-with(odamlar)
      forms:
        - pishirmoq → pishirishadi
        - yemoq → yeyishadi
  sentences:
    what-was-done.1:
      say: S eski=old koʻprik=bridge | M boʻrondan=storm+from>storm+by | V shikastlandi=damage-verb:shikastlamoq+PASSIVE+PAST@passive-with(-n) .
      also: M S V
    what-was-done.2:
      say: T kecha=yesterday | P chegarada=border+at | S ikki=two erkak=man | V hibsga_olindi=arrest+PASSIVE+PAST@passive-with(-in) .
      also: (T P S) V
      not: hibsga_olindi > hibsga_olildi @form-by-previous-sound(-in) / hibsga_olinadi @tense-matches-time / hibsga_olinmoq @verb-agrees
    what-was-done.3:
      say: S kutubxona=library | T kelasi=next yili=year | V qayta_quriladi=rebuild+PASSIVE+FUTURE@passive-with(-il) .
      also: T S V
      not: qayta_quriladi > qayta_quradi @passive-with(-il) / qayta_qurildi @tense-matches-time / qayta_qurilmoq @verb-agrees
    what-was-done.4:
      say: P gʻordan=cave+from | S noyob=rare oʻrgimchak=spider | V topildi=discover+PASSIVE+PAST@passive-with(-il) .
      also: S P V
      not: topildi > topindi @form-of-word(topmoq,topilmoq) / topildim @verb-agrees / topildi boʻldi @word-not-needed(boʻldi)
    what-was-done.5:
      say: S [ biz=we ] | M xavflar=risk+PLURAL haqida=about | V ogohlantirilmadik=warn+PASSIVE+not+PAST@passive-with(-il) .
      also: M S V
      not: ogohlantirilmadik > ogohlantirilmadi @verb-agrees / ogohlantirildik emas @negative-in-verb / ogohlantirmaildik @word-before-word(-il,-ma)
    people-in-general.1:
      say: P Hindistonda=india+in | O ovqatni=food>cook | M [ koʻplab=many:koʻplab ] har_xil=different ziravorlar=spice+PLURAL bilan=with | V pishirishadi=cook+they>cook+people@people-in-general-with(-ishadi) .
      also: P M O V / O P M V
    people-in-general.2:
      say: S odamlar=people@people-in-general-with(odamlar) | O juda_katta=huge miqdorda=amount ovqatni=food | V isrof_qilishadi=waste .
      also:
        - odamlar ovqatni juda katta miqdorda isrof qilishadi.
        - O S V
      not: isrof_qilishadi > isrof_qilaman / isrof_qilmoq / isrof_qilasan @verb-agrees
    people-in-general.3:
      say: O har_bir=every sarlavhaga=headline+to | V ishonavermaslik=believe+not+VERBAL_NOUN@people-in-general-with(-maslik_kerak) kerak=should .
      not: ishonavermaslik > ishonavermaydi / ishonavermadi / ishonavermay @verb-form-before(kerak,VERBAL_NOUN)
    people-in-general.4:
      say: P bu_yerda=here | O toʻyni=wedding | T odatda=normally | M qanday=how | V nishonlashadi=celebrate+they>celebrate+people@people-in-general-with(-shadi) ?
      also: (P O T) M V
      not: nishonlashadi > nishonlashadimi @word-not-needed(-mi) / nishonlab / nishonlash @people-in-general-with(-shadi)
    people-in-general.5:
      say: P sohildagi=coastal qishloqlarda=village+PLURAL+in | T odatda=generally | O koʻproq=more baliq=fish | V yeyishadi=eat+they>eat+people@people-in-general-with(-ishadi) .
      also: T P O V
    story.1:
      say: S odamlar=people | O Leoning=leo+GENITIVE iqtisodiyot=economy haqidagi=about jiddiy=serious maqolalarini=article+PLURAL | T kamdan_kam=rarely | V oʻqishadi=read .
    story.2:
      say: T bir_kuni=one-day | S u=he | O2 toʻtiqushni=parrot | V2 qutqarish=rescue | L2 uchun=so-that | P daraxtga=tree+to | V chiqadi=climb | L3 va=and | V3 qaytib=return tusha=descend olmaydi=can+not .
      clauses: 3=main
    story.3:
      say: S toʻtiqush=parrot | P uyiga=home+to | V uchib_ketadi=fly , | S2 Leo=leo | L2 esa=whereas>but | E2 oʻt_oʻchiruvchilar=firefighter+PLURAL tomonidan=by | V2 qutqariladi=rescue+PASSIVE .
      clauses: 2=main
    story.4:
      say: T ertasi=next:ertasi kuni=day ertalab=morning | S uning=his surati=photo | P barcha=all>every gazetalarda=newspaper+in | V chop_etiladi=print+PASSIVE .
    story.5:
      say: T oʻn=ten yildan=year keyin=after , | Tb nihoyat=finally , | C mashhur_odam=celebrity | V boʻldim=be+i !
  questions:
    - Leoning maqolalari nima haqida? | Iqtisodiyot haqida. | Yovvoyi hayvonlar haqida. | Mashhur odamlar haqida.
    - Toʻtiqushga nima boʻladi? | U uyiga uchib ketadi. | Uni oʻt oʻchiruvchilar tutib oladi. | U daraxtda qoladi.

guessing:
  title: Taxminlar
  patterns:
    what-may-be:
      name: Nima boʻlishi mumkinligini aytish
      shape:
        - S V+ishi mumkin
        - S C boʻlishi mumkin
      notes: possibility-with(mumkin) verb-form-before(mumkin,VERBAL_NOUN)
      forms: boʻlmoq → boʻlishi mumkin, boʻlmasligi mumkin
    must-or-seems:
      name: Xulosa yoki taassurotni aytish
      shape:
        - S C boʻlsa kerak
        - S C koʻrinadi
      notes: deduction-with(-sa_kerak) seeming-with(koʻrinadi)
      forms:
        - u → boʻlsa kerak
        - siz → faxrlansangiz kerak
  sentences:
    what-may-be.1:
      say: S kalitlar=key+PLURAL | P ryukzagingda=backpack+your+in | V boʻlishi=be+VERBAL_NOUN mumkin=may@possibility-with(mumkin) .
      also: P S V
      not: boʻlishi mumkin > mumkin boʻlishi @helper-after-verb / boʻladi mumkin / boʻlib mumkin @verb-form-before(mumkin,VERBAL_NOUN)
    what-may-be.2:
      say: E sizda=you+LOCATIVE | S yengil=mild infeksiya=infection | V boʻlishi=be+VERBAL_NOUN>have mumkin=may@possibility-with(mumkin) .
      not: boʻlishi mumkin > boʻlishingiz mumkin @verb-agrees / boʻladi mumkin @verb-form-before(mumkin,VERBAL_NOUN) / boʻlishi mumkinsiz @word-never-changes(mumkin)
    what-may-be.3:
      say: T bugun_kechqurun=tonight | S qor_boʻroni=snowstorm | V boʻlishi=be+VERBAL_NOUN>exist mumkin=may@possibility-with(mumkin) .
      also: S T V
    what-may-be.4:
      say: O anavi=that:anavi qoʻziqorinlarni=mushroom+PLURAL | V yemanglar=eat+not+IMPERATIVE , | L2 [ chunki=because ] | S2 [ ular=they ] | C2 zaharli=poisonous | V2 boʻlishi=be+VERBAL_NOUN mumkin=may@possibility-with(mumkin) .
    what-may-be.5:
      say: S [ biz=we ] | T quyosh_botishidan=sunset oldin=before | P bandargohga=harbor+to | V yetib_bora=reach olmasligimiz=can+not+VERBAL_NOUN mumkin=may@possibility-with(mumkin) .
      also: (S T P) V
      not: olmasligimiz > olmaymiz / olmay @verb-form-before(mumkin,VERBAL_NOUN) / olmasligi @verb-agrees
    must-or-seems.1:
      say: S [ siz=you ] | O qizingiz=daughter+your bilan=with | M juda=very | V faxrlansangiz=proud:faxrlanmoq+CONDITIONAL kerak=must-deduction@deduction-with(-sa_kerak) .
      also: O S M V
      not: faxrlansangiz > faxrlanasiz / faxrlanib @deduction-with(-sa_kerak) / faxrlansam @verb-agrees
    must-or-seems.2:
      say: S Novak_xonim=ms-novak | M [ mening=my ] oʻsishimdan=progress+my+from | C mamnun=satisfied | V koʻrinadi=seem@seeming-with(koʻrinadi) .
      also: M S C V
    must-or-seems.3:
      say: P bu=this hisob-kitoblarda=calculation+PLURAL+in | S xato=mistake | V [ bor=exist ] boʻlsa=be+CONDITIONAL kerak=must-deduction@deduction-with(-sa_kerak) .
      also: S P V
      not: boʻlsa kerak > kerak boʻlsa @helper-after-verb / boʻladi kerak / boʻlib kerak @deduction-with(-sa_kerak)
    must-or-seems.4:
      say: P bu=this mehmonxonada=hotel+at | S narxlar=price+PLURAL | C maqbul=reasonable | V koʻrinadi=seem@seeming-with(koʻrinadi) .
      also: S P C V
      not: koʻrinadi > koʻradi @word-for-this-sense(koʻrinmoq,koʻrmoq) / qaraydi @word-for-this-sense(koʻrinmoq,qaramoq) / koʻrinaman @verb-agrees
    must-or-seems.5:
      say: S bu=this bilaguzuk=bracelet | C juda=very arzon=cheap , | L2 [ demak=so:demak ] , | C2 soxta=fake | V2 boʻlsa=be+CONDITIONAL kerak=must-deduction@deduction-with(-sa_kerak) .
      clauses: 2=main
    story.1:
      say: S Sara=sara | P2 uyga=home+to | V2 kelib=come+CONVERB , | P stol=table ustida=on | O gʻalati=strange qora=black bir=INDEFINITE buyumni=object | V koʻradi=see>find .
    story.2:
      say: S u=she | S2 bu=this>it | C2 Omarning=omar+GENITIVE vulqonlar=volcano+PLURAL haqidagi=about darsi=lesson uchun=for tosh=rock | V2 boʻlishi=be mumkin=may | L2 deb=that-clause | V oʻylaydi=think .
      clauses: 2=O
    story.3:
      say: E bunga=this+DATIVE | S million=million yil=year | V boʻlgan=be boʻlsa=CONDITIONAL kerak=must-deduction !
    story.4:
      say: S Omar=omar | C xijolat=embarrassed boʻlgandek=as-if | V koʻrinadi=seem | L2 va=and | P2 uning=it ustiga=on | M2 sekingina=quietly | O2 sham=candle | V2 qoʻyadi=put .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O uni=he | V oʻpadi=kiss | L2 va=and | O2 tugʻilgan_kun=birthday tortining=cake+her bir=one boʻlagini=piece | M2 mardona=bravely | V2 yeydi=eat .
      clauses: 2=main
  questions:
    - Sara bu buyumni nima deb oʻylaydi? | Tosh. | Shlyapa. | Oʻyinchoq.
    - Bu buyum aslida nima? | Tort. | Chiroq. | Non.

obstacles:
  title: Toʻsiqlar
  patterns:
    too-or-enough:
      name: Ortiqcha yoki yetarli ekanini aytish
      shape:
        - S M uchun haddan tashqari C
        - S V+ish uchun yetarlicha C
      notes: too-much-with(haddan_tashqari) enough-with(yetarlicha) enough-with(yetmoq)
    against-expectation:
      name: Kutilganiga zid holatni aytish
      shape: S V+sa ham , S V
      notes: although-with(-sa_ham) clause-before-main
      forms:
        - tik → tik boʻlsa ham
        - janjallashmoq → janjallashsa ham
  sentences:
    too-or-enough.1:
      say: S bu=this koʻcha=street | M avtobus=bus uchun=for | C haddan_tashqari=too@too-much-with(haddan_tashqari) tor=narrow .
      also: M S C
      not: haddan_tashqari > had_tashqari / tashqari_haddan / hadga_tashqari @fixed-expression(haddan_tashqari)
    too-or-enough.2:
      say: S pichoq=knife | O2 ananasni=pineapple | V2 kesish=cut+VERBAL_NOUN uchun=for | C yetarlicha=enough:yetarlicha@enough-with(yetarlicha) oʻtkir=sharp emas=not .
      also: O2 V2 S C
      not: yetarlicha oʻtkir emas > oʻtkir yetarlicha emas @detail-before-description / yetarlicha oʻtkir yoʻq @word-for-this-sense(emas,yoʻq) / emas yetarlicha oʻtkir @negation-after-denied
    too-or-enough.3:
      say: O2 shaxmat=chess | V2 oʻynashga=play+for | S [ mening=my>i ] sabrim=patience+my | V yetmaydi=suffice+not>enough+have+not@enough-with(yetmoq) .
      also:
        - S O2 V2 V
        - mening shaxmat oʻynashga sabrim yetmaydi.
      not: yetmaydi > yetmayman / yetmaymiz @verb-agrees / yetadi emas @negative-in-verb
    too-or-enough.4:
      say: P okeanda=ocean+in | S plastik=plastic | C haddan_tashqari=too@too-much-with(haddan_tashqari) koʻp=much .
      also: S P C
    too-or-enough.5:
      say: S oʻgʻlingiz=son+your | M2 yolgʻiz=alone | V2 sayohat_qilish=travel+VERBAL_NOUN uchun=for | C yetarlicha=enough:yetarlicha@enough-with(yetarlicha) kattami=big+QUESTION>old ?
      also: M2 V2 S C
    against-expectation.1:
      say: S2 soʻqmoq=path | C2 tik=steep | V2 boʻlsa=be+CONDITIONAL | L2 ham=although@although-with(-sa_ham) , | S [ biz=we ] | P choʻqqiga=top+to | V yetib_bordik=reach+PAST .
      also:
        - S , S2 C2 V2 L2 , P V
        - S2 C2 V2 L2 , P S V / S P V , S2 C2 V2 L2
      not: boʻlsa ham > edi ham / boʻlmoq ham @verb-form-before(ham,CONDITIONAL) / boʻlsak ham @verb-agrees
    against-expectation.2:
      say: S2 [ u=she ] | C2 isteʼdodli=talented | V2 boʻlsa=be+CONDITIONAL | L2 ham=although@although-with(-sa_ham) , | S [ oʻziga=self+to ] ishonchi=confidence+her | C kam=few>not+much+have .
      not: boʻlsa > boʻladi / boʻlmoq @verb-form-before(ham,CONDITIONAL) / boʻlsam @verb-agrees
    against-expectation.3:
      say: S2 kasbim=profession+my | T2 koʻpincha=often:koʻpincha | C2 asabbuzar=stressful | V2 boʻlsa=be+CONDITIONAL | L2 ham=although@although-with(-sa_ham) , | S [ men=i ] | O [ uni=it ] | V yaxshi_koʻraman=love .
      also:
        - (S2 T2) C2 V2 L2 , (S O) V
        - S , (S2 T2) C2 V2 L2 , O V
    against-expectation.4:
      say: S2 [ ular=they ] | T2 tez-tez=often | V2 janjallashsa=argue+CONDITIONAL | L2 ham=although@although-with(-sa_ham) , | O bir-birini=each-other | V hurmat_qilishadi=respect-verb .
      also: T2 V2 L2 , S2 O V
      not: janjallashsa > janjallashmoq / janjallashish @verb-form-before(ham,CONDITIONAL) / janjallashsak @verb-agrees
    against-expectation.5:
      say: S2 [ men=i ] | O2 shlem=helmet | V2 kiygan=wear boʻlsam=CONDITIONAL | L2 ham=although@although-with(-sa_ham) , | S [ u=he ] | O [ meni=i+ACCUSATIVE ] | V tanidi=recognize+PAST .
      also:
        - S O O2 V2 L2 V / S O2 V2 L2 O V / S2 O2 V2 L2 , O S V
        - S , S2 O2 V2 L2 , O V / S O V , S2 O2 V2 L2
    story.1:
      say: S Tomning=tom+GENITIVE restorani=restaurant | M Ninaning=nina+GENITIVE tugʻilgan_kun=birthday bazmi=party uchun=for | V kichiklik_qiladi=too+small+be .
    story.2:
      say: S2 ovqati=food+his | R2 hammaga=everyone+for | V2 yetsa=suffice>enough+have | L2 ham=although , | E unda=he+LOCATIVE | S atigi=only:atigi oʻn_ikkita=twelve stul=chair | V bor=exist>have .
    story.3:
      say: S janob_Silva=mr-silva | O2 baland=loud musiqani=music | V2 yomon_koʻrsa=hate | L2 ham=although , | M saxiylik_bilan=generously | O oʻz=own bogʻini=garden+his | V taklif_qiladi=offer .
    story.4:
      say: T yarim_tunda=midnight+at | S talabalar=student+PLURAL | M charchaganidan=tired+because | V raqsga_tusha=dance olmay_qolishadi=can+not | L2 va=and | S2 musiqa=music | V2 toʻxtaydi=stop .
      clauses: 2=main
    story.5:
      say: X@particle-first(iltimos) iltimos=please , | O@fragment-alone yana=again>more bittagina=one+only qoʻshiq=song , | L2 faqat=only>and | M2 sal=a-little:sal balandroq=loud+COMPARATIVE>loudly !
      clauses: 2=main
  questions:
    - Tomga nima yetishmaydi? | Stul. | Ovqat. | Likop.
    - Yarim tunda kim yana musiqa soʻraydi? | Janob Silva. | Nina. | Talabalar.
