imagining:
  title: Xayol va orzu
  patterns:
    unreal-condition:
      name: Boshqacha vaziyatni faraz qilish
      shape:
        - S V+sa edi , S V+ardi
        - S V+ganda , S V+ardi
      notes: unreal-condition-with(-sa_edi) unreal-condition-with(-ganda) unreal-result-with(-ardi)
      forms:
        - oʻrganmoq → oʻrganardim
        - qolmoq → qolardi, qolmasdi
    making-wishes:
      name: Orzu bildirish
      shape:
        - qaniydi S V+sa
        - koshki S V+sa edi
      notes: wish-with(qaniydi) verb-form-after(qaniydi,CONDITIONAL)
      forms:
        - boʻlmoq → qaniydi boʻlsa
        - otmoq → qaniydi otmasa
  sentences:
    unreal-condition.1:
      say: L2 [ agar=if ] | S2 vaqtim=time+my | C2 koʻproq=more | V2 boʻlsa=be+if>have+if [ edi=PAST@past-form-for-unreal ] , | O yana=again>other bitta=one til=language | V oʻrganardim=learn+i@unreal-result-with(-ardi) .
      also:
        - L2 C2 S2 V2 , O V
        - O V , L2 (S2 C2) V2
      not: oʻrganardim > oʻrgandim / oʻrganmoq / oʻrganib @unreal-result-with(-ardi)
    unreal-condition.2:
      say: L2 [ agar=if ] | C2 millioner=millionaire | V2 boʻlganingda=be+if+you@unreal-condition-with(-ganda) , | O nima=what | V qilarding=do+you@unreal-result-with(-ardi) ?
      also: O V , L2 C2 V2
    unreal-condition.3:
      say: L2 [ agar=if ] | S2 maoshimiz=salary+our | C2 balandroq=high+COMPARATIVE | V2 boʻlsa=be+if [ edi=PAST@past-form-for-unreal ] , | O kattaroq=big+COMPARATIVE kvartira=apartment | V sotib_olardik=buy+we@unreal-result-with(-ardi) .
      also: L2 C2 S2 V2 , O V / O V , L2 S2 C2 V2
      not: boʻlsa > boʻladi / boʻlmoq @unreal-condition-with(-sa_edi) / boʻlsak @verb-agrees
    unreal-condition.4:
      say: L2 [ agar=if ] | S2 bu=this tunnel=tunnel | M2 yaxshiroq=good+COMPARATIVE | V2 yoritilganda=lighting+PASSIVE+if@unreal-condition-with(-ganda) , | S velosipedchilar=cyclist+PLURAL | O oʻzlarini=self>feel | C xavfsizroq=safe+COMPARATIVE | V his_qilishardi=feel@unreal-result-with(-ardi) .
      also:
        - S , L2 S2 M2 V2 , O C V
        - S O C V , L2 S2 M2 V2
    unreal-condition.5:
      say: L2 [ agar=if ] | S2 asalarilar=bee+PLURAL | V2 yoʻqolib_ketsa=disappear:yoʻqolmoq+if [ edi=PAST@past-form-for-unreal ] , | S koʻp=many oʻsimlik=plant turlari=species | V omon_qolmasdi=survive+not@unreal-result-with(-masdi) .
      also: S , L2 S2 V2 , V / S V , L2 S2 V2
      not: omon_qolmasdi > omon_qolmadi @unreal-result-with(-masdi) / omon_qolardi emas @negative-in-verb / omon_qolmasdim @verb-agrees
    making-wishes.1:
      say: X qaniydi=wish:qaniydi@wish-with(qaniydi) | T ertalab=morning | S quvvatim=energy+my | C koʻproq=more | V boʻlsa=be+CONDITIONAL>have .
      also: X T C S V / X S T C V / T S C V , X
      not: boʻlsa > boʻladi / boʻldi @verb-form-after(qaniydi,CONDITIONAL) / boʻlsam @verb-agrees
    making-wishes.2:
      say: X qaniydi=wish:qaniydi@wish-with(qaniydi) | S xonadoshim=roommate+my | M bunchalik=so-degree:bunchalik qattiq=loudly:qattiq | V xurrak_otmasa=snore+not+CONDITIONAL .
      also:
        - S M V , X
        - S X M V
      not: xurrak_otmasa > xurrak_otmaydi / xurrak_otmadi @verb-form-after(qaniydi,CONDITIONAL) / xurrak_otmasam @verb-agrees
    making-wishes.3:
      say: S Sara=sara | S2 kasalxonadagi=hospital+at [ ish=work-noun ] jadvali=schedule+her | C2 erkinroq=flexible:erkin+more | V2 boʻlishini=be+VERBAL_NOUN | V orzu_qiladi=wish@wish-with(orzu_qilmoq) .
      clauses: 2=O
      also: S2 C2 V2 S V
    making-wishes.4:
      say: X qaniydi=wish:qaniydi@wish-with(qaniydi) | S [ sen=you ham=also ] | O bu=this kamalakni=rainbow | M biz=we bilan=with [ birga=together ] | V koʻra=see olsang=can+CONDITIONAL .
      also:
        - X (S O M) V
        - qaniydi sen bu kamalakni biz bilan birga koʻra olsang.
      not: olsang > olasan / olding @verb-form-after(qaniydi,CONDITIONAL) / olsak @verb-agrees
    making-wishes.5:
      say: S [ siz=you ] | T [ hech=ever ] | P2 tinch=quiet shahar_chetida=suburb+in | V2 yashashni=live+VERBAL_NOUN | V orzu_qilasizmi=wish+QUESTION@wish-with(orzu_qilmoq) ?
      clauses: 2=O
      also:
        - S P2 V2 T V
        - T S P2 V2 V / P2 V2 S T V
    story.1:
      say: S charchagan=tired va=and xomush=gloomy Tom=tom | P issiq=hot oshxonasida=kitchen+his+in | O kartoshka=potato | V archyapti=peel .
    story.2:
      say: X qaniydi=wish:qaniydi | M restoran=restaurant oʻrniga=instead-of | S yaxtam=yacht+my | V boʻlsa=be+CONDITIONAL>have .
    story.3:
      say: S2 yaxtang=yacht+your | V2 boʻlganda=be+if>have+if , | T kun=day boʻyi=throughout>all | O nima=what | V qilarding=do+you ?
    story.4:
      say: P2 biror=any:biror orolga=island+to | V2 suzib_borib=sail+CONVERB , | R qishloq_odamlariga=villager+PLURAL+for | O baliq=fish dimlamasi=stew | V pishirib_berardim=cook+i .
    story.5:
      say: X tabriklayman=congratulations , | T hozirgina=just | O yana=again>other bitta=one restoran=restaurant | V ochding=open+PAST+you !
  questions:
    - Tom xayol surayotganda nima qilyapti? | Kartoshka archyapti. | Idish yuvyapti. | Non yopyapti.
    - Tom orolda nima qilardi? | Odamlarga ovqat pishirardi. | Plyajda uxlardi. | Uy qurardi.

regrets:
  title: Afsuslar
  patterns:
    unreal-past:
      name: Boshqacha oʻtmishni faraz qilish
      shape: S V+ganda , S V+gan boʻlardi
      notes: unreal-past-with(-gan_boʻlardi) unreal-condition-with(-ganda)
      forms:
        - chiqmoq → chiqqanimda
        - ulgurmoq → ulgurgan boʻlardim
        - kuymoq → kuymagan boʻlardi
    past-mistakes:
      name: Nima qilish kerak boʻlganini aytish
      shape:
        - S O V+ishi kerak edi
        - S O V+masligi kerak edi
      notes: should-have-with(kerak_edi) word-never-changes(kerak_edi)
      forms:
        - oʻqimoq → oʻqishim kerak edi
        - sarflamoq → sarflamasligimiz kerak edi
  sentences:
    unreal-past.1:
      say: L2 [ agar=if ] | T2 ertaroq=early+COMPARATIVE | V2 chiqqanimda=exit+if+i>leave+if+i@unreal-condition-with(-ganda) , | O poyezdga=train+to | V ulgurgan=catch-transport boʻlardim=AUXILIARY+i@unreal-past-with(-gan_boʻlardi) .
      also: O V , L2 T2 V2
      not: ulgurgan boʻlardim > ulgurdim boʻlardim @one-verb-changes / ulgurgan boʻlaman @unreal-past-with(-gan_boʻlardi) / boʻlardim ulgurgan @helper-after-verb
    unreal-past.2:
      say: L2 [ agar=if ] | O2 retseptga=recipe+to | V2 amal_qilganingda=follow-advice+if+you>follow+if+you@unreal-condition-with(-ganda) , | S quymoqlar=pancake+PLURAL | V kuymagan=burn-intransitive+not boʻlardi=AUXILIARY@unreal-past-with(-gan_boʻlardi) .
      also:
        - S , L2 O2 V2 , V
        - S V , L2 O2 V2
      not: amal_qilganingda > amal_qilding / amal_qilarding / amal_qilganingni @unreal-condition-with(-ganda)
    unreal-past.3:
      say: L2 [ agar=if ] | O2 boshqa=other yoʻlni=route:yoʻl | V2 tanlaganimizda=choose+if+we@unreal-condition-with(-ganda) , | T tezroq=quickly+COMPARATIVE>soon | V yetib_kelgan=arrive boʻlardik=AUXILIARY+we@unreal-past-with(-gan_boʻlardi) .
      also: T V , L2 O2 V2
    unreal-past.4:
      say: L2 [ agar=if ] | S2 vertolyot=helicopter | V2 kelmaganda=come+not+if@unreal-condition-with(-ganda) , | S dengizchilar=sailor+PLURAL | V choʻkib_ketgan=drown boʻlardi=AUXILIARY@unreal-past-with(-gan_boʻlardi) .
      also:
        - S , L2 S2 V2 , V
        - S V , L2 S2 V2
      not: kelmaganda > kelmadi / kelmasdi / kelmagan @unreal-condition-with(-ganda)
    unreal-past.5:
      say: L2 [ agar=if ] | S2 ish_beruvchisi=employer+her | R2 [ unga=she+to ] | O2 koʻproq=more | V2 toʻlaganda=pay+if@unreal-condition-with(-ganda) , | S [ u=she ] | V ishdan_boʻshagan=resign boʻlarmidi=AUXILIARY+QUESTION@unreal-past-with(-gan_boʻlardi) ?
      also:
        - L2 R2 S2 O2 V2 , S V / S , L2 S2 R2 O2 V2 , V
        - S V , L2 S2 R2 O2 V2
    past-mistakes.1:
      say: S [ men=i ] | O shartnomani=contract | M sinchiklabroq=carefully:sinchiklab+more | V oʻqishim=read+VERBAL_NOUN kerak=should edi=PAST@should-have-with(kerak_edi) .
      also: O S M V / S M O V
      not: oʻqishim kerak edi > oʻqishim kerak edim @person-ending-on(oʻqish) / oʻqidim kerak edi @verb-form-before(kerak,VERBAL_NOUN) / oʻqishim edi kerak @word-before-word(kerak,edi)
    past-mistakes.2:
      say: S [ siz=you ] | O2 bu=this dorini=medicine>medication | V2 ichishdan=take-medicine | L2 oldin=before | O shifokor=doctor bilan=with | V maslahatlashishingiz=consult+VERBAL_NOUN kerak=should edi=PAST@should-have-with(kerak_edi) .
      also: O2 V2 L2 S O V / S O O2 V2 L2 V
    past-mistakes.3:
      say: S [ biz=we ] | O butun=whole>all jamgʻarmamizni=savings+our | R mebelga=furniture+to | V sarflamasligimiz=spend+not+VERBAL_NOUN kerak=should edi=PAST@should-have-with(kerak_edi) .
      also: (S O R) V
      not: sarflamasligimiz > sarflamadik / sarflamaymiz @verb-form-before(kerak,VERBAL_NOUN) / sarflamasligi @verb-agrees
    past-mistakes.4:
      say: S ishlab_chiqaruvchi=manufacturer | O mijozlarni=customer+PLURAL | M nosoz=faulty kabellar=cable+PLURAL haqida=about | V ogohlantirishi=warn+VERBAL_NOUN kerak=should edi=PAST@should-have-with(kerak_edi) .
      also: (S O M) V
      not: ogohlantirishi kerak edi > ogohlantirdi kerak edi / ogohlantirib kerak edi @verb-form-before(kerak,VERBAL_NOUN) / ogohlantirishi edi kerak @word-before-word(kerak,edi)
    past-mistakes.5:
      say: S [ men=i ] | O [ uning=her ] tanqidiga=criticism+to | M xotirjamroq=calmly+more | V javob_qaytarishim=respond+VERBAL_NOUN kerakmidi=should+PAST+QUESTION@should-have-with(kerak_edi) ?
      also:
        - O S M V
        - S M O V
    story.1:
      say: S janob_Silva=mr-silva | P2 uzoq=long:uzoq safardan=trip+from | V2 qaytib=return+CONVERB , | O3 bogʻini=garden+his | S3 begona_oʻt=weed | V3 bosib_ketganini=press+that-clause>full | V koʻradi=see>find .
      clauses: 3=O
    story.2:
      say: X kechirasiz=sorry , | O bogʻingizni=garden+your | V qarovsiz_qoldirmasligim=neglect+not+i kerak=should edi=PAST .
    story.3:
      say: T keyin=then | S ular=they | P butalar=hedge:butalar orqasidan=behind | O ulkan=enormous qovoq=pumpkin | V topib_olishadi=discover .
    story.4:
      say: S2 men=i | P2 shu_yerda=here:shu_yerda | V2 boʻlganimda=be+if , | O bu=this oʻsimlikni=plant | M begona_oʻtlar=weed+PLURAL bilan=with birga=together | V yulib_tashlagan=remove:yulib_tashlamoq boʻlardim=AUXILIARY+i .
    story.5:
      say: S qovoq=pumpkin | O mukofot=prize | V yutib_oladi=win , | S2 Omar=omar | L2 esa=whereas>and | T2 endi=now:endi | O2 oʻzini=self | M2 faxr_bilan=proudly | C2 bogʻbon=gardener deb=QUOTATIVE | V2 ataydi=call-name .
      clauses: 2=main
  questions:
    - Qovoq qayerda oʻsgan? | Butalar orqasida. | Darvoza yonida. | Oʻrindiq tagida.
    - Qovoq nega omon qoldi? | Omar bogʻga qaramagani uchun. | Omar uni har kuni sugʻorgani uchun. | Janob Silva ustini yopib qoʻygani uchun.

getting-things-done:
  title: Ish bitirish
  patterns:
    having-things-done:
      name: Ishni birovga qildirish
      shape:
        - S O V+tirdi
        - S O V+tdi
      notes: have-done-with(-tir) have-done-with(-t)
      forms:
        - tuzatmoq → tuzattirmoq
        - qilmoq → qildirmoq
        - tozalamoq → tozalatmoq
    making-and-letting:
      name: Majbur qilish yoki ruxsat berish
      shape:
        - S O+ni V+ishga majbur qildi
        - S R+ga V+ishga ruxsat berdi
      notes: causative-with(majbur_qilmoq) permission-with(ruxsat_bermoq) verb-takes-case(ruxsat_bermoq,DATIVE)
      forms:
        - saqlamoq → saqlashga ruxsat bermoq
        - eslamoq → eslatmoq
  sentences:
    having-things-done.1:
      say: S [ men=i ] | O noutbugimni=laptop+my | P bozor=market yaqinidagi=near doʻkonda=store+at | V tuzattirdim=repair+CAUSATIVE+PAST@have-done-with(-tir) .
      also: (S O P) V
      not: tuzattirdim > tuzatildim / tuzatish qildim @have-done-with(-tir) / tuzattirdi @verb-agrees
    having-things-done.2:
      say: S [ biz=we ] | T kelasi=next hafta=week | O oshxona=kitchen shiftini=ceiling | V boʻyatamiz=paint+CAUSATIVE@have-done-with(-t) .
      also: (S T O) V
      not: boʻyatamiz > boʻyalamiz @have-done-with(-t) / boʻyadiramiz @form-by-previous-sound(-t) / boʻyatdik @tense-matches-time
    having-things-done.3:
      say: O diplomimni=diploma+my | M ingliz_tiliga=english+into | P qayerda=where | V tarjima_qildirishim=translate+CAUSATIVE+i@have-done-with(-dir) mumkin=can:mumkin ?
      also: (O M P) V
    having-things-done.4:
      say: S [ siz=you ] | T qishgacha=winter+until>winter+before | O moʻringizni=chimney+your | V tozalatishingiz=clean-verb+CAUSATIVE@have-done-with(-t) kerak=should .
      also: (S T O) V
      not: tozalatishingiz > tozalanishingiz @have-done-with(-t) / tozaladirishingiz @form-by-previous-sound(-t) / tozalatasiz @verb-form-before(kerak,VERBAL_NOUN)
    having-things-done.5:
      say: S Novak_xonim=ms-novak | M konferensiya=conference uchun=for | O yangi=new bukletlar=brochure+PLURAL | V chop_ettirdi=print+CAUSATIVE+PAST@have-done-with(-tir) .
      also: M S O V
    making-and-letting.1:
      say: S mijoz=client | O bizni=we+ACCUSATIVE | O2 dizaynni=design | T2 uch=three marta=time-occasion | V2 oʻzgartirishga=change+DATIVE | V majbur_qildi=make:majbur_qilmoq+CAUSATIVE+PAST@causative-with(majbur_qilmoq) .
      also:
        - S O T2 O2 V2 V / S (O2 T2) V2 O V
        - O S (O2 T2) V2 V
      not: oʻzgartirishga > oʻzgartirishni / oʻzgartirmoq / oʻzgartirdik @verb-takes-case(majbur_qilmoq,DATIVE)
    making-and-letting.2:
      say: S uy_bekasi=landlady | R [ menga=i+to ] | O2 velosipedimni=bicycle+my | P2 yertoʻlada=cellar+in | V2 saqlashga=keep-store+DATIVE | V ruxsat_beradi=let@permission-with(ruxsat_bermoq) .
      also: (S R) (O2 P2) V2 V / S (O2 P2) V2 R V
      not: saqlashga > saqlamoq / saqlashdan / saqlayman @verb-takes-case(ruxsat_bermoq,DATIVE)
    making-and-letting.3:
      say: S bu=this kuy=melody | R [ menga=i+to ] | T doim=always | O rafiqamni=wife:rafiqa+my | V eslatadi=remember+CAUSATIVE>think@causative-with(-t) .
      also: S (R T O) V / R S T O V
    making-and-letting.4:
      say: X [ iltimos=please ] , | S2 iting=dog+your | O2 gilamni=rug | V2 chaynashiga=chew+DATIVE | V yoʻl_qoʻyma=let:yoʻl_qoʻymoq+not+IMPERATIVE@permission-with(yoʻl_qoʻymoq) .
      clauses: 2=O
      also: S2 O2 V2 V , X
    making-and-letting.5:
      say: S Sara=sara bilan=with>and Omar=omar | T kecha=yesterday | R qizlariga=daughter+their+to | O2 tortni=cake | V2 bezashga=decorate+DATIVE | V ruxsat_berishdi=let+PAST@permission-with(ruxsat_bermoq) .
      also:
        - (S T) (R O2-V2) V / S R T O2 V2 V
        - Omar bilan Sara kecha qizlariga tortni bezashga ruxsat berishdi.
        - S R O2 V2 T V
        - kecha Omar bilan Sara qizlariga tortni bezashga ruxsat berishdi.
      not: qizlariga > qizlarini / qizlaridan / qizlarida @verb-takes-case(ruxsat_bermoq,DATIVE)
    story.1:
      say: S Omar=omar | M maktab=school konserti=concert uchun=for | O yagona=only-adj kostyumini=suit+his | V tozalatadi=clean-verb+CAUSATIVE .
    story.2:
      say: V2 ketishdan=leave | L2 oldin=before | S u=he | R qiziga=daughter+his+to | P3 tizzasida=lap+his+on oʻtirib=sit | O3 gilos=cherry | V3 yeyishga=eat | V ruxsat_beradi=let .
    story.3:
      say: P pidjagida=jacket:pidjak+his+on | S qizil=red dogʻ=stain | V paydo_boʻladi=appear , | S2 Sara=sara | O2 uni=he | M2 qimirlatmay=move+not+CAUSATIVE>still-motionless | V2 turgʻizib_qoʻyadi=stand+CAUSATIVE .
      clauses: 2=main
    story.4:
      say: S u=she | M xotirjamgina=calmly | P dogʻning=stain+GENITIVE ustiga=on>over | O lola=tulip | V qadab_qoʻyadi=pin-verb .
    story.5:
      say: P konsertda=concert+at | S hamkasblari=colleague+PLURAL+his | S2 Omar=omar>he | T2 hech_qachon=never | C2 bunchalik=so-degree:bunchalik bashang=elegant:bashang | V2 koʻrinmaganini=look-seem+not+that-clause | V aytishadi=say .
      clauses: 2=O
  questions:
    - Dogʻ nimadan tushadi? | Gilosdan. | Pomidor shoʻrvasidan. | Qizil boʻyoqdan.
    - Sara muammoni qanday hal qiladi? | Dogʻni yashiradi. | Pidjakni yuvadi. | Birovdan kostyum olib turadi.

cause-and-effect:
  title: Sabab va oqibat
  patterns:
    degree-and-result:
      name: Taʼsir qanchalik kuchli ekanini aytish
      shape:
        - S shunchalik C ediki , S V
        - S shunchalik M V+ki , S V
      notes: degree-result-with(shunchalik) fixed-pair(shunchalik,-ki)
      forms:
        - edi → ediki
        - gapirdi → gapirdiki
    growing-together:
      name: Birga oʻzgaradigan ikki narsa
      shape:
        - qancha M V+sa , shuncha M V
        - S V+gan sari S V
      notes: the-more-with(qancha,shuncha) in-step-with(sari)
      forms:
        - qilmoq → qancha koʻp qilsam
        - choʻzilmoq → choʻzilgan sari
  sentences:
    degree-and-result.1:
      say: S shoʻrva=soup | C shunchalik=so-degree@degree-result-with(shunchalik) shoʻr=salty | V ediki=be+PAST+that-clause@fixed-pair(shunchalik,-ki) , | O2 [ uni=it ] | S2 hech_kim=nobody | V2 icha=drink>eat olmadi=can+not+PAST .
      also: S C V , S2 O2 V2
      not: shunchalik shoʻr ediki > shoʻr shunchalik ediki @detail-before-description / juda shoʻr ediki / eng shoʻr ediki @fixed-pair(shunchalik,-ki)
    degree-and-result.2:
      say: S tuman=fog | C shunchalik=so-degree@degree-result-with(shunchalik) qalin=dense | V ediki=be+PAST+that-clause , | S2 [ biz=we ] | O2 koʻprikni=bridge | V2 koʻra=see olmadik=can+not+PAST .
      also: S C V , O2 S2 V2
      not: ediki > edimi @fixed-pair(shunchalik,-ki) / edimki / edingki @verb-agrees
    degree-and-result.3:
      say: S [ u=she ] | M shunchalik=so-degree@degree-result-with(shunchalik) ishonch_bilan=confidently | V gapirdiki=speak+PAST+that-clause , | S2 sarmoyadorlar=investor+PLURAL | O2 har_bir=every soʻziga=word+her+to | V2 ishonishdi=believe+PAST .
      also: S M V , O2 S2 V2
    degree-and-result.4:
      say: S kun=day | C shunchalik=so-degree>such@degree-result-with(shunchalik) ogʻir=heavy>exhausting | V oʻtdiki=pass+PAST+that-clause>be+that-clause , | S2 [ men=i ] | T2 kechki_ovqat=dinner paytida=during | V2 uxlab_qoldim=fall-asleep+PAST .
      also: S C V , T2 S2 V2
    degree-and-result.5:
      say: S nomzodlar=candidate+PLURAL | C shunchalik=so-degree@degree-result-with(shunchalik) koʻp=many | V ediki=be+PAST+that-clause>exist+that-clause , | S2 suhbatlar=job-interview:suhbat+PLURAL | T2 hafta=week boʻyi=throughout>all | V2 davom_etdi=last-verb+PAST .
      also: S C V , T2 S2 V2
      not: shunchalik koʻp > koʻp shunchalik @detail-before-description / juda koʻp / eng koʻp @fixed-pair(shunchalik,-ki)
    growing-together.1:
      say: M2 qancha=how-much@the-more-with(qancha,shuncha) koʻp=much>more | V2 mashq_qilsam=practice-verb+CONDITIONAL+i , | M shuncha=so-degree:shuncha>more ishonch_bilan=confidently | V gapiraman=speak+i .
      also:
        - qancha mashq qilsam, shuncha ishonch bilan gapiraman.
        - qancha mashq qilsam, shuncha koʻp ishonch bilan gapiraman.
      not: mashq_qilsam > mashq_qilaman / mashq_qilmoq / mashq_qildim @form-needed(CONDITIONAL)
    growing-together.2:
      say: S2 kredit=loan | C2 qancha=how-much@the-more-with(qancha,shuncha) katta=big | V2 boʻlsa=be+CONDITIONAL , | S oylik=monthly toʻlovlar=payment+PLURAL [ ham=also ] | C shuncha=so-degree:shuncha yuqori=high:yuqori | V [ boʻladi=be ] .
      also: C2 S2 V2 , S C V
      not: shuncha > qancha / eng / juda @fixed-pair(qancha,shuncha)
    growing-together.3:
      say: O2 koʻzingizni=eye+your | M2 qancha=how-much@the-more-with(qancha,shuncha) [ koʻp=much>more ] | V2 ishqalasangiz=rub+CONDITIONAL+you , | M shuncha=so-degree:shuncha [ koʻp=much>more ] | V qichiydi=itch .
      also: M2 O2 V2 , M V
    growing-together.4:
      say: O2 plastikdan=plastic+ABLATIVE | M2 qancha=how-much@the-more-with(qancha,shuncha) kam=few>less | V2 foydalansak=use+CONDITIONAL+we , | O atrof-muhitga=environment+to | M shuncha=so-degree:shuncha kam=few>less | V zarar_yetkazamiz=harm-verb+we .
      also: (O2 M2) V2 , (O M) V
      not: foydalansak > foydalanamiz / foydalanmoq / foydalanish @form-needed(CONDITIONAL)
    growing-together.5:
      say: S2 qurgʻoqchilik=drought | V2 choʻzilgan=last-verb:choʻzilmoq>last-verb+long-time | L2 sari=as:sari@in-step-with(sari) | S bugʻdoy=wheat | V qimmatlashib=expensive+become bordi=PROGRESSIVE+PAST@compound-verb-nuance(bormoq) .
      also: S S2 V2 L2 V
    story.1:
      say: S janob_Silvaning=mr-silva+GENITIVE mushugi=cat | P qaragʻayning=pine-tree+GENITIVE shunchalik=so-degree baland=high>high-adv shoxiga=branch+to | V chiqib_oladiki=climb+that-clause , | O2 unga=it+to | S2 hech_kimning=nobody qoʻli=hand | V2 yetmaydi=reach:yetmoq+not .
    story.2:
      say: S2 qoʻshnilar=neighbor+PLURAL | M2 qancha=how-much qattiq=loudly:qattiq | V2 baqirsa=shout+CONDITIONAL , | S u=it | P shox=branch boʻylab=along | M shuncha=so-degree:shuncha uzoqqa=far | V oʻrmalaydi=crawl .
    story.3:
      say: S Leo=leo | P daraxtga=tree+to | V chiqadi=climb , | L2 lekin=but | M2 shunchalik=so-degree | V2 qoʻrqib_ketadiki=scared+become+that-clause , | V3 qimirlay=move olmay_qoladi=can+not .
      clauses: 2=main 3=under-2
    story.4:
      say: S mushuk=cat | V esnaydi=yawn , | P2 uning=he ustidan=over | V2 hatlab_oʻtadi=step-verb:hatlamoq | L3 va=and | M3 kechki_ovqatga=dinner+for | V3 tushib_ketadi=descend .
      clauses: 2=main 3=main
    story.5:
      say: S janob_Silva=mr-silva | O narvon=ladder | V olib_keladi=bring | L2 va=and | R3 birorta=any:birorta jurnalistga=journalist+to | V3 aytmaslikka=tell+not | V2 vaʼda_beradi=promise .
      clauses: 2=main 3=O2
  questions:
    - Leo nega qimirlamay qoladi? | Qoʻrqib ketadi. | Jarohat oladi. | Paltosi ilinib qoladi.
    - Oxirida narvon kimga kerak boʻladi? | Leoga. | Mushukka. | Qoʻshnining bolasiga.

in-what-order:
  title: Voqealar tartibi
  patterns:
    earlier-past:
      name: Undan ham oldin boʻlgan ish
      shape: S V+ganda S V+gan edi
      notes: earlier-past-with(-gan_edi) one-verb-changes
      forms:
        - yopilmoq → yopilgan edi
        - tuzatmoq → tuzatgan edik
    time-limits:
      name: Ish qachon boshlanishi yoki tugashini aytish
      shape:
        - S V+ishi bilan S V
        - S V+guncha S V
        - V+maguncha V+maydi
      notes: as-soon-as-with(-ishi_bilan) until-with(-guncha)
      forms:
        - tugamoq → tugashi bilan
        - boʻlmoq → boʻlguncha
        - olmoq → olmaguncha
  sentences:
    earlier-past.1:
      say: S2 [ men=i ] | P2 elchixonaga=embassy+to | V2 yetib_borganimda=reach+when-link , | S [ u=it ] | T allaqachon=already | V yopilgan=close:yopilmoq edi=PAST_PERFECT@earlier-past-with(-gan_edi) .
      also:
        - P2 S2 V2 , S T V
        - S2 P2 V2 , T S V
      not: yopilgan edi > yopiladi edi @earlier-past-with(-gan_edi) / yopilgan edim @verb-agrees / edi yopilgan @helper-after-verb
    earlier-past.2:
      say: S Mia=mia | O2 mijozning=client+GENITIVE savolini=question | V2 notoʻgʻri_tushunganini=misunderstand+that-clause@earlier-past-with(-gan) | V angladi=realize+PAST .
      clauses: 2=O
      also: O2 V2 S V
    earlier-past.3:
      say: S2 santexnik=plumber | V2 yetib_kelganda=arrive+when-link , | S [ biz=we ] | O suv_sizayotgan=leak-noun joyni=place | T allaqachon=already | V tuzatgan=fix edik=PAST_PERFECT@earlier-past-with(-gan_edi) .
      also: S2 V2 , (S O T) V / S S2 V2 (O T) V
      not: tuzatgan edik > tuzatdik edik @one-verb-changes / tuzatgan edi @verb-agrees / tuzatmoq edik @earlier-past-with(-gan_edi)
    earlier-past.4:
      say: O2 biologiyani=biology | V2 oʻrgana=study:oʻrganmoq boshlashingdan=start+you | L2 oldin=before | T [ hech=ever ] | O mikroskopdan=microscope+ABLATIVE | V foydalanganmiding=use+PAST_PERFECT+you+QUESTION@earlier-past-with(-gan_edi) ?
      also:
        - O2 V2 L2 O T V
        - O O2 V2 L2 T V
    earlier-past.5:
      say: S yoʻlovchilar=passenger+PLURAL | C gʻazablangan=furious | V edi=be+PAST , | L2 chunki=because | S2 [ ularning=their ] buyumlari=belongings | V2 gʻoyib_boʻlgan=vanish edi=PAST_PERFECT@earlier-past-with(-gan_edi) .
      not: gʻoyib_boʻlgan > gʻoyib_boʻladi / gʻoyib_boʻlmoq / gʻoyib_boʻlish @earlier-past-with(-gan_edi)
    time-limits.1:
      say: S2 seminar=seminar | V2 tugashi=end-verb+VERBAL_NOUN | L2 bilan=as-soon-as@as-soon-as-with(-ishi_bilan) | R [ senga=you+to ] | V qoʻngʻiroq_qilaman=call+i .
      also: R S2 V2 L2 V
      not: tugashi bilan > bilan tugashi @linker-last / tugaydi bilan / tugab bilan @verb-form-before(bilan,VERBAL_NOUN)
    time-limits.2:
      say: O aralashmani=mixture | C2 silliq=smooth | V2 boʻlguncha=become+until@until-with(-guncha) | M ohista=gently | V aralashtir=stir+IMPERATIVE .
      also: C2 V2 (O M) V / O M C2 V2 V
      not: boʻlguncha > boʻladigacha / gacha boʻladi / boʻlmoqcha @until-with(-guncha)
    time-limits.3:
      say: S2 dirijyor=conductor | V2 paydo_boʻlishi=appear+VERBAL_NOUN | L2 bilan=as-soon-as@as-soon-as-with(-ishi_bilan) | S tomoshabinlar=audience | V qarsak_chala=clap boshladi=begin+PAST .
      also: S S2 V2 L2 V
      not: paydo_boʻlishi > paydo_boʻldi / paydo_boʻlib @verb-form-before(bilan,VERBAL_NOUN) / paydo_boʻlishim @verb-agrees
    time-limits.4:
      say: O2 toʻlovni=payment | V2 olmaguncha=receive+until@empty-negative(-guncha) | S [ biz=we ] | O loyihani=project | V boshlay=start olmaymiz=can+not .
      also:
        - S (O2-V2 O) V
        - O2 V2 O S V
    time-limits.5:
      say: S piyodalar=pedestrian+PLURAL | P2 svetoforda=traffic-light+in | S2 yashil=green [ chiroq=light-lamp ] | V2 yonguncha=burn-intransitive:yonmoq+until>become+until@until-with(-guncha) | M sabr_bilan=patiently | V kutishdi=wait+PAST .
      also: P2 S2 V2 S M V / S M P2 S2 V2 V
    story.1:
      say: S Nina=nina | T2 tongda=dawn+at | S2 noutbugi=laptop+her | M2 birdan=suddenly | V2 buzilib_qolguncha=break-down+until | O diplom_ishi=thesis:diplom_ishi+her ustida=on | V ishladi=work+PAST .
    story.2:
      say: S u=she | T hech_qachon=never | O zaxira_nusxa=backup | V olmagan=take+not>make edi=PAST_PERFECT , | L2 shuning_uchun=so | M2 yigʻlab=cry>tear | R2 Tomga=tom+to | V2 qoʻngʻiroq_qildi=call+PAST .
      clauses: 2=main
    story.3:
      say: S Tom=tom>he | O2 bu=this xabarni=message>news | V2 eshitishi=hear | L2 bilan=as-soon-as | R unga=she+to | O chop_etilgan=print nusxani=copy | V olib_keldi=bring+PAST .
    story.4:
      say: S Nina=nina>she | T2 yakshanba=sunday kuni=day | R2 unga=he+to | O2 qoralamani=draft | V2 yuborganini=send+that-clause | V unutgan=forget edi=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: O hech_narsani=nothing | V tushunmadim=understand+not+i , | L2 lekin=but | O2 uni=it | R2 har_bir=every mijozga=customer+to | M2 faxr_bilan=proudly | V2 koʻrsatib_yuribman=show+i !
      clauses: 2=main
  questions:
    - Nina nimani unutgan edi? | Tomda qoralama borligini. | Parolini. | Imtihon sanasini.
    - Tom diplom ishini nima qilib yurgan ekan? | Mijozlarga koʻrsatib yurgan. | Xatolarini tuzatib yurgan. | Unga retsept yozib yurgan.

making-a-case:
  title: Fikrni asoslash
  patterns:
    adding-a-point:
      name: Kuchliroq dalil qoʻshish
      shape:
        - S nafaqat C , balki C ham
        - S nafaqat O , balki O ham V
      notes: not-only-with(nafaqat,balki) fixed-pair(nafaqat,balki)
    one-or-none:
      name: Ikkisidan biri yoki hech biri
      shape:
        - yo … , yo …
        - na … , na … V
      notes: either-or-with(yo) neither-nor-with(na)
  sentences:
    adding-a-point.1:
      say: S bu=this kvartira=apartment | C nafaqat=not+only@not-only-with(nafaqat,balki) shinam=cozy , | Cb balki=but-rather>but hamyonbop=affordable ham=also .
      also:
        - bu kvartira nafaqat shinam, balki hamyonbop.
        - bu kvartira nafaqat hamyonbop, balki shinam ham.
        - bu kvartira nafaqat shinam, hamyonbop ham.
        - bu kvartira nafaqat hamyonbop, shinam ham.
        - bu kvartira nafaqat hamyonbop, balki shinam.
      not: balki > chunki / yoki / agar @fixed-pair(nafaqat,balki)
    adding-a-point.2:
      say: S quyosh=solar:quyosh energiyasi=energy:energiya | M koʻmirdan=coal+than | C nafaqat=not+only@not-only-with(nafaqat,balki) tozaroq=clean+COMPARATIVE , | Cb balki=but-rather>but arzonroq=cheap+COMPARATIVE ham=also .
      also:
        - quyosh energiyasi nafaqat koʻmirdan tozaroq, balki arzonroq ham.
        - quyosh energiyasi nafaqat tozaroq, balki koʻmirdan arzonroq ham.
        - quyosh energiyasi koʻmirdan nafaqat arzonroq, balki tozaroq ham.
        - M S C , Cb
        - quyosh energiyasi koʻmirdan nafaqat tozaroq, balki arzonroq.
        - quyosh energiyasi koʻmirdan nafaqat tozaroq, arzonroq ham.
        - quyosh energiyasi nafaqat koʻmirdan tozaroq, balki arzonroq.
        - quyosh energiyasi nafaqat tozaroq, balki koʻmirdan arzonroq.
        - quyosh energiyasi nafaqat tozaroq, balki koʻmirdan ham arzonroq.
    adding-a-point.3:
      say: S [ siz=you ] | X@particle-before-focus(nafaqat) nafaqat=not+only@not-only-with(nafaqat,balki) | O muammoni=problem | V aniqladingiz=identify+PAST , | L2 balki=but-rather>but | O2 yechim=solution [ ham=also ] | V2 topdingiz=find+PAST .
      clauses: 2=main
      also: S O X V , L2 O2 V2
      not: nafaqat > faqat / na / yo @fixed-pair(nafaqat,balki)
    adding-a-point.4:
      say: S vaksinalar=vaccine+PLURAL | O nafaqat=not+only@not-only-with(nafaqat,balki) bolalarimizni=child+PLURAL+our , | Ob balki=but-rather>but butun=whole jamiyatni=community:jamiyat ham=also | V himoya_qiladi=protect .
      also:
        - vaksinalar nafaqat bolalarimizni, balki butun jamiyatni himoya qiladi.
        - vaksinalar nafaqat bolalarimizni, butun jamiyatni ham himoya qiladi.
        - S O V , Ob
      not: balki > chunki / yoki / shuning_uchun @fixed-pair(nafaqat,balki)
    adding-a-point.5:
      say: S u=she | C nafaqat=not+only@not-only-with(nafaqat,balki) hamkasbim=colleague+my , | Cb balki=but-rather>but eng=most yaqin=close-adj dugonam=friend:dugona+my ham=also .
      also:
        - u nafaqat hamkasbim, balki eng yaqin dugonam.
        - u nafaqat hamkasbim, eng yaqin dugonam ham.
    one-or-none.1:
      say: S [ biz=we ] | O konferensiyani=conference | L [ yo=either@either-or-with(yo) ] | V keyinga_qoldirishimiz=postpone , | L2 yoki=or | M2 onlayn=online | V2 oʻtkazishimiz=hold-event mumkin=can:mumkin .
      clauses: 2=main
      also:
        - S L O V , L2 M2 V2
        - biz konferensiyani yo onlayn oʻtkazishimiz, yoki keyinga qoldirishimiz mumkin.
      not: yoki > na / balki / lekin @fixed-pair(yo,yoki)
    one-or-none.2:
      say: M janjalga=argument-quarrel+for | S na=neither@neither-nor-with(na) vaqtim=time+my , na=nor quvvatim=energy+my | V bor=exist>have .
      also:
        - janjalga na vaqtim bor, na quvvatim.
        - janjalga na quvvatim, na vaqtim bor.
        - janjalga na quvvatim bor, na vaqtim.
        - S V M
      not: na quvvatim > yo quvvatim / va quvvatim / balki quvvatim @fixed-pair(na,na)
    one-or-none.3:
      say: S [ siz=you ] | O arizangizni=application+your | M [ yo=either@either-or-with(yo) ] onlayn=online , yoki=or shaxsan=in-person | V topshirishingiz=submit mumkin=can:mumkin .
      also:
        - O S M V
        - siz arizangizni yo shaxsan, yoki onlayn topshirishingiz mumkin.
        - S M O V
    one-or-none.4:
      say: O shikoyatimga=complaint+my+to | S na=neither@neither-nor-with(na) sotuvchi=seller , na=nor ishlab_chiqaruvchi=manufacturer | V javob_berdi=answer+PAST .
      also:
        - S O V
        - shikoyatimga na sotuvchi javob berdi, na ishlab chiqaruvchi.
        - shikoyatimga na ishlab chiqaruvchi, na sotuvchi javob berdi.
        - na ishlab chiqaruvchi, na sotuvchi shikoyatimga javob berdi.
      not: na ishlab_chiqaruvchi > yoki ishlab_chiqaruvchi / emas ishlab_chiqaruvchi / balki ishlab_chiqaruvchi @fixed-pair(na,na)
    one-or-none.5:
      say: L [ yo=either@either-or-with(yo) ] | S bu=this termometr=thermometer | C nosoz=faulty , | L2 yo=or:yo | S2 isitmang=fever+your | C2 baland=high .
      clauses: 2=main
      also: L S2 C2 , L2 S C
    story.1:
      say: P Tomning=tom+GENITIVE yangi=new shirinligida=dessert+in | S nafaqat=not+only shaftoli=peach , balki=but-rather>but zaytun=olive ham=also | V bor=exist>contain .
    story.2:
      say: S na=neither Mia=mia , na=nor Leo=leo | O bir=one qoshiqdan=spoon+than>spoonful+than ortiq=more:ortiq | V yeya=eat oladi=can .
    story.3:
      say: X ochigʻi=frankly , | L yo=either | O retseptni=recipe | V oʻzgartirishing=change+you , | L2 yo=or:yo | O2 jasurroq=brave+COMPARATIVE doʻstlar=friend+PLURAL | V2 topishing=find+you kerak=must .
      clauses: 2=main
    story.4:
      say: S sal=slightly ranjigan=offended Tom=tom | O2 biroz=some sirka=vinegar | V2 qoʻshib=add+CONVERB , | O shirinlikni=dessert | M salat=salad sifatida=as:sifatida | V dasturxonga_tortadi=serve .
    story.5:
      say: S doʻstlari=friend+PLURAL+his | O hammasini=everything:hammasi | V yeb_qoʻyishadi=eat | L2 va=and | O2 uni=he | C2 daho=genius deb=QUOTATIVE | V2 atashadi=call-name .
      clauses: 2=main
  questions:
    - Tom taomga nima qoʻshadi? | Sirka. | Asal. | Qaymoq.
    - Mia bilan Leo salat haqida qanday fikrda? | Juda mazali. | Haddan tashqari nordon. | Haddan tashqari shirin.

adding-detail:
  title: Tafsilot qoʻshish
  patterns:
    owner-or-place:
      name: Egasi yoki joyi orqali tavsiflash
      shape:
        - S+i V+gan …
        - S V+gan joy
      notes: whose-with(-i) where-clause-with(-gan) relative-before-noun
      forms:
        - qizi chaladi → qizi chaladigan hamkasb
        - reysi bekor qilindi → reysi bekor qilingan yoʻlovchi
    extra-information:
      name: Yoʻl-yoʻlakay maʼlumot qoʻshish
      shape:
        - … V+gan S O V
        - … V+adigan S O V
      notes: extra-information relative-before-noun relative-by-verb-form(-gan)
      forms:
        - muhandis → muhandis boʻlgan qoʻshnim
        - maqtamoq → maqtaydigan Novak xonim
  sentences:
    owner-or-place.1:
      say: E [ mening=i+GENITIVE ] | S2 qizi=daughter+whose-link@whose-with(-i) | O2 violonchel=cello | V2@relative-before-noun chaladigan=play-music+RELATIVE | S [ bir=INDEFINITE ] hamkasbim=colleague+my | V bor=exist>have .
      clauses: 2=in-S
      not: qizi > qizini / qizining @whose-with(-i) / kimning qizi @word-not-needed(kimning)
    owner-or-place.2:
      say: S bu=this — | S2 [ biz=we ] | O2 birinchi=first yozimizni=summer+our | M2 birga=together | V2@relative-before-noun oʻtkazgan=spend-time+where-link@where-clause-with(-gan) | C dala_hovli=cottage .
      clauses: 2=in-C
      also: S — (S2 O2 M2) V2 C / S2 O2 M2 V2 C — S
      not: oʻtkazgan > oʻtkazdik / oʻtkazmoq @where-clause-with(-gan) / qayerda oʻtkazgan @word-not-needed(qayerda)
    owner-or-place.3:
      say: S2 reysi=flight+whose-link@whose-with(-i) | V2@relative-before-noun bekor_qilingan=cancel+PASSIVE+RELATIVE | S yoʻlovchilar=passenger+PLURAL | O tovon_puli=compensation | V oladi=receive .
      clauses: 2=in-S
      not: reysi bekor_qilingan > reysi bekor_qilindi / reysi bekor_qilinmoq @relative-by-verb-form(-gan) / reysning bekor_qilingan @whose-with(-i)
    owner-or-place.4:
      say: S [ siz=you ] | O2 skuterni=scooter | V2@relative-before-noun ijaraga_olsa=rent-verb boʻladigan=be+where-link>can+where-link@where-clause-with(-adigan) | O [ biror=any:biror ] joyni=place | V bilasizmi=know+QUESTION ?
      clauses: 2=in-O
      also: O2 V2 O S V
    owner-or-place.5:
      say: S Leo=leo | S2 birinchi=first romani=novel+whose-link@whose-with(-i) | C2 bestseller=bestseller | V2@relative-before-noun boʻlgan=become+RELATIVE | O muallifdan=author+from | V intervyu_oldi=interview-verb+PAST .
      clauses: 2=in-O
      also: S2 C2 V2 O S V
    extra-information.1:
      say: C2 nafaqadagi=retired muhandis=engineer | V2@relative-before-noun [ boʻlgan=be+RELATIVE@extra-information ] | S qoʻshnim=neighbor+my | O teleskopimni=telescope+my | V tuzatib_berdi=repair+PAST .
      clauses: 2=in-S
      also: O C2 V2 S V / S , C2 , O V
      not: boʻlgan > boʻladi / boʻlmoq @relative-by-verb-form(-gan) / boʻlganni @word-never-changes(boʻlgan)
    extra-information.2:
      say: T2 oʻnlab_yillar=decade+PLURAL | C2 boʻsh=empty | V2@relative-before-noun turgan=stand+RELATIVE>be@extra-information | S eski=old tegirmon=mill | T hozir=now | C muzey=museum .
      clauses: 2=in-S
      also: T T2 C2 V2 S C
      not: turgan > turdi / turmoq @relative-by-verb-form(-gan) / qaysi turgan @word-not-needed(qaysi)
    extra-information.3:
      say: O2 birovni=anyone:birov | T2 kamdan_kam=seldom | V2@relative-before-noun maqtaydigan=praise+RELATIVE@extra-information | S Novak_xonim=ms-novak | O eskizimni=sketch+my | C shoh_asar=masterpiece deb=QUOTATIVE | V atadi=call-name+PAST .
      clauses: 2=in-S
      also:
        - T2 O2 V2 S O C V
        - O (O2 T2) V2 S C V
    extra-information.4:
      say: S2 men=i | P2 Hindistondan=india+from | V2@relative-before-noun sotib_olgan=buy+RELATIVE@extra-information | S bu=this mato=fabric | M qoʻlda=hand+by | V boʻyalgan=dye+PASSIVE .
      clauses: 2=in-S
      also:
        - P2 S2 V2 S M V
        - bu men Hindistondan sotib olgan mato qoʻlda boʻyalgan.
      not: sotib_olgan > sotib_oldim / sotib_olmoq / sotib_olaman @relative-by-verb-form(-gan)
    extra-information.5:
      say: S Leo=leo | T2 bir_paytlar=once-formerly | O2 jurnalistikani=journalism | V2@relative-before-noun oʻrgangan=study:oʻrganmoq+where-link@extra-information | P [ shahri=town+his ] Qohiraga=cairo+to | T tez-tez=often | V qaytib_boradi=return .
      clauses: 2=in-P
      also: S T T2 O2 V2 P V / T2 O2 V2 P S T V
    story.1:
      say: O2 eski=old kitoblarni=book+PLURAL | V2@relative-before-noun jonidan_sevadigan=adore+RELATIVE | S Mia=mia | P bozorda=market+at | Pb ulardan=they+from birining=one ichidan=inside:ich | O surat=photo | V topib_oladi=find .
      clauses: 2=in-S
    story.2:
      say: P unda=it+in | S2 janob_Silva=mr-silva | V2@relative-before-noun yashaydigan=live+where-link | S uyning=house+GENITIVE ayvonidagi=porch+on yosh=young ayol=woman | V tasvirlangan=portray+PASSIVE>show .
      clauses: 2=in-S
    story.3:
      say: S Mia=mia | O suratni=photo | R janob_Silvaga=mr-silva+to | V olib_keladi=bring , | S2 u=he | O2 suratga=photo+to>it | M2 jimgina=silently:jimgina>silence | V2 termilib_qoladi=gaze .
      clauses: 2=main
    story.4:
      say: S bu=this — | C rafiqam=wife:rafiqa+my , | O2 uning=whose-link sevimli=favorite kitobini=book | T2 qirq=forty yil=year oldin=ago | R2 kimgadir=someone+to | V2 berib_turgan=lend edim=PAST_PERFECT+i .
      clauses: 2=main
    story.5:
      say: T ertasi=next:ertasi kuni=day ertalab=morning | S u=he | P ayvonidan=porch+his+from | O oʻsha=that kitobni=book | M Mianing=mia+GENITIVE xatchasi=note bilan=with birga=together | V topib_oladi=find .
  questions:
    - Kitobga nima boʻlgan edi? | Janob Silva uni birovga berib turgan edi. | Rafiqasi uni sotib yuborgan edi. | Uni oʻgʻri olib ketgan edi.
    - Janob Silva ertasi kuni ertalab nima topib oladi? | Rafiqasining sevimli kitobini. | Yana bitta suratni. | Eski bir xatni.

decisions:
  title: Qarorlar
  patterns:
    action-left-out:
      name: Bir ishni boshqasiga almashtirish yoki qilmaslik
      shape:
        - V+ish oʻrniga S V
        - S V+masdan V
      notes: instead-with(oʻrniga) without-doing-with(-masdan)
      forms:
        - sotmoq → sotish oʻrniga
        - oʻqimoq → oʻqimasdan
    preferring-an-action:
      name: Bir ishni boshqasidan afzal koʻrish
      shape: S V+ishdan koʻra V+ishni afzal koʻradi
      notes: preference-with(afzal_koʻrmoq) than-with(-dan_koʻra)
      forms:
        - aldamoq → aldashdan koʻra
        - ishlamoq → ishlashni afzal koʻradi
  sentences:
    action-left-out.1:
      say: S [ men=i ] | O2 yangi=new noutbuk=laptop | V2 sotib_olish=buy+VERBAL_NOUN | L2 oʻrniga=instead-of@instead-with(oʻrniga) | O eskisini=old | V tuzatdim=repair+PAST .
      also: O2 V2 L2 S O V
      not: sotib_olish oʻrniga > oʻrniga sotib_olish @linker-last / sotib_oldim oʻrniga / sotib_ol oʻrniga @verb-form-before(oʻrniga,VERBAL_NOUN)
    action-left-out.2:
      say: S [ u=he ] | O ijara_shartnomasini=lease | O2 advokat=lawyer bilan=with | V2 maslahatlashmasdan=consult+without@without-doing-with(-masdan) | V imzoladi=sign+PAST .
      also: (S O O2-V2) V
      not: maslahatlashmasdan > maslahatlashmaydi / maslahatlashmaslik / maslahatlashmoqsiz @without-doing-with(-masdan)
    action-left-out.3:
      say: S [ biz=we ] | O2 bir-birimizni=each-other | V2 ayblash=blame+VERBAL_NOUN | L2 oʻrniga=instead-of@instead-with(oʻrniga) | V hamkorlik_qilishimiz=cooperate kerak=should .
      also: O2 V2 L2 S V
      not: ayblash > ayblaymiz / ayblab / aybladik @verb-form-before(oʻrniga,VERBAL_NOUN)
    action-left-out.4:
      say: S [ sen=you ] | O bu=this filmni=movie | O2 subtitrlarni=subtitle+PLURAL | V2 oʻqimasdan=read+without@without-doing-with(-masdan) | V tushuna=understand olasanmi=can+QUESTION ?
      also: (S O O2-V2) V
    action-left-out.5:
      say: S [ ular=they ] | O2 pianinosini=piano+their | V2 sotish=sell+VERBAL_NOUN | L2 oʻrniga=instead-of@instead-with(oʻrniga) | O [ uni=it ] | R maktabga=school+to | V xayriya_qilishdi=donate+PAST .
      also: (S O2-V2-L2) (O R) V
    preferring-an-action.1:
      say: S [ men=i ] | O2 tiqilinch=crowded avtobusga=bus+to | V2 minishdan=take-transport+ABLATIVE [ koʻra=than@than-with(-dan_koʻra) ] | O piyoda_borishni=walk+VERBAL_NOUN | V afzal_koʻraman=prefer@preference-with(afzal_koʻrmoq) .
      also: O2 V2 S O V / S O O2 V2 V
      not: minishdan > minish / minishni / minishga @postposition-takes-case(koʻra,ABLATIVE)
    preferring-an-action.2:
      say: O piyoz=onion toʻgʻrashni=chop+VERBAL_NOUN | V afzal_koʻrasanmi=prefer+you+QUESTION@preference-with(afzal_koʻrmoq) | L2 yoki=or | O2@repeat-left-out kartoshka=potato archishnimi=peel+VERBAL_NOUN+QUESTION ?
      clauses: 2=main
    preferring-an-action.3:
      say: S koʻp=many xodimlar=employee+PLURAL | T2 har=every kuni=day | V2 ishga_qatnashdan=commute+ABLATIVE [ koʻra=than@than-with(-dan_koʻra) ] | P3 uyda=home+at | V3 ishlashni=work+VERBAL_NOUN | V afzal_koʻradi=prefer@preference-with(afzal_koʻrmoq) .
      clauses: 3=O
      also: T2 V2 S P3 V3 V / S P3 V3 T2 V2 V
      not: ishlashni > ishlaydi / ishlamoq / ishlashga @verb-takes-case(afzal_koʻrmoq,ACCUSATIVE)
    preferring-an-action.4:
      say: S [ biz=we ] | O2 mijozlarimizni=client+PLURAL+our | V2 aldashdan=deceive+ABLATIVE [ koʻra=than@than-with(-dan_koʻra) ] | O3 pul=money | V3 yoʻqotishni=lose+VERBAL_NOUN | V afzal_koʻramiz=prefer@preference-with(afzal_koʻrmoq) .
      clauses: 3=O
      also: O2 V2 S O3 V3 V / S O3 V3 O2 V2 V
      not: aldashdan koʻra > koʻra aldashdan @word-after-noun(koʻra) / aldash koʻra / aldaymiz koʻra @postposition-takes-case(koʻra,ABLATIVE)
    preferring-an-action.5:
      say: S Sara=sara | O2 muammolar=problem+PLURAL haqida=about | V2 shikoyat_qilishdan=complain+ABLATIVE [ koʻra=than@than-with(-dan_koʻra) ] | O3 [ ularni=they ] | V3 hal_qilishni=solve+VERBAL_NOUN | V afzal_koʻradi=prefer@preference-with(afzal_koʻrmoq) .
      clauses: 3=O
      also: O2 V2 S O3 V3 V
    story.1:
      say: S Kanadadagi=canada+in nufuzli=prestigious kasalxona=hospital | R Saraga=sara+to | O maoshi_yaxshi=well-paid direktorlik=director lavozimini=job:lavozim | V taklif_qiladi=offer .
    story.2:
      say: S u=she | V2 nishonlash=celebrate | L2 oʻrniga=instead-of | O3 bir_ogʻiz=word:ogʻiz ham=even:ham | V3 gapirmasdan=speak+without>say+without | O ayvonni=terrace | V supuradi=sweep .
    story.3:
      say: X ochigʻi=frankly , | T2 kun=day boʻyi=throughout>all | P2 majlislarda=meeting+in | V2 oʻtirishdan=sit koʻra=than | O3 bemorlarni=patient+PLURAL | V3 davolashni=treat-medically | V afzal_koʻraman=prefer+i .
      clauses: 3=O
    story.4:
      say: L unda=then:unda | S2 sen=you | C2 baxtli=happy:baxtli | V2@relative-before-noun yashayotgan=live+where-link>be+where-link | P shaharda=town+in | V qolaylik=stay+we .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V yengil_tortadi=relieved+be , | S2 Omar=omar | L2 esa=whereas>and | O3 pasportlarini=passport+their | X3 baribir=anyway | V3 yoʻqotib_qoʻyganiga=lose+that-clause | V2 iqror_boʻladi=confess .
      clauses: 2=main 3=O2
  questions:
    - Sara nega bu ishni xohlamaydi? | Bemorlarni davolashni afzal koʻradi. | Maoshi kam. | Kanada juda sovuq.
    - Omar nimaga iqror boʻladi? | Pasportlarni yoʻqotib qoʻyganiga. | Chiptalarni olib qoʻyganiga. | Uchishdan qoʻrqishiga.

in-a-meeting:
  title: Majlisda
  patterns:
    said-or-believed:
      name: Aytilayotgan yoki taxmin qilinayotgan gap
      shape:
        - aytishlaricha , S C emish
        - S V+ishi kutilmoqda
        - … deb hisoblanmoqda
      notes: hearsay-with(aytishlaricha) hearsay-with(emish) passive-with(-il)
      forms:
        - kutmoq → kutilmoqda
        - taxmin qilmoq → taxmin qilinmoqda
    recommending-and-insisting:
      name: Tavsiya va talab qilish
      shape:
        - S R+ga V+ishni tavsiya qiladi
        - S R+dan V+ishni talab qiladi
      notes: demand-takes-form(VERBAL_NOUN) content-before-verb
      forms:
        - olmoq → olishni tavsiya qilaman
        - oshirmoq → oshirishni talab qildi
  sentences:
    said-or-believed.1:
      say: X aytishlaricha=say@hearsay-with(aytishlaricha) , | S yangi=new direktor=director | C juda=very talabchan=demanding | V emish=be+EVIDENTIAL@hearsay-form .
      also:
        - S , X , C V
        - S C V ~X
        - X , S C ~V
        - S , X , C ~V
      not: aytishlaricha > aytishlarini / aytmoq / aytishlarining @hearsay-with(aytishlaricha)
    said-or-believed.2:
      say: T2 kelasi=next yili=year | S2 foydamiz=profit+our | M2 sezilarli_darajada=significantly | V2 oshishi=rise:oshmoq+VERBAL_NOUN | V kutilmoqda=expect+PASSIVE@hearsay-with(kutilmoqda) .
      clauses: 2=S
      also: S2 T2 M2 V2 V
      not: oshishi > oshishini / oshishiga @subject-case(NOMINATIVE) / oshadi @verb-form-before(kutilmoqda,VERBAL_NOUN)
    said-or-believed.3:
      say: O2 yongʻinga=fire-blaze+to | S2 nosoz=faulty kabel=cable | V2 sabab_boʻlgan=cause | L2@quotative-after-quote(deb) deb=that-clause | V hisoblanmoqda=consider-regard+PASSIVE>believe@hearsay-with(deb_hisoblanmoqda) .
      clauses: 2=S
      also: S2 O2 V2 L2 V
      not: sabab_boʻlgan deb > deb sabab_boʻlgan @quotative-after-quote(deb) / sabab_boʻlgan demoq / sabab_boʻlgan degan @that-clause-with(deb)
    said-or-believed.4:
      say: X@comment-first xabar_berilishicha=report-verb+PASSIVE@hearsay-with(xabar_berilishicha) , | S ikki=two korporatsiya=corporation | O birlashuvni=merger | V rejalashtirmoqda=plan-verb+PROGRESSIVE .
      also: S , X , O V
    said-or-believed.5:
      say: S2 loyiha=project | T2 oʻn_yil=decade | V2 vaqt_oladi=take-time | L2@quotative-after-quote(deb) deb=that-clause | V taxmin_qilinmoqda=estimate:taxmin_qilmoq+PASSIVE@hearsay-with(taxmin_qilinmoqda) .
      clauses: 2=S
    recommending-and-insisting.1:
      say: R [ sizga=you+to ] | O2 maʼlumotlaringizdan=data+your+from zaxira_nusxa=backup | V2 olishni=take+VERBAL_NOUN>make@demand-takes-form(VERBAL_NOUN) | V tavsiya_qilaman=recommend+i .
      clauses: 2=O
      also: O2 V2 R V
      not: olishni > olasiz / olib / olsangiz @demand-takes-form(VERBAL_NOUN)
    recommending-and-insisting.2:
      say: S Novak_xonim=ms-novak | R har_bir=every xodimdan=employee+from | V2 vaqtga_rioya_qilishni=punctual+be@demand-takes-form(VERBAL_NOUN) | V [ qatʼiy=stringent ] talab_qiladi=demand>insist .
      clauses: 2=O
      also: (S R V2) V
    recommending-and-insisting.3:
      say: S [ men=i ] | O2 reklama=advertising kampaniyasini=campaign | T2 bahorgacha=spring+until | V2 kechiktirishni=postpone:kechiktirmoq+VERBAL_NOUN@demand-takes-form(VERBAL_NOUN) | V taklif_qilaman=offer>suggest .
      clauses: 2=O
      also: S T2 O2 V2 V / O2 T2 V2 S V
      not: kechiktirishni > kechiktiramiz / kechiktirdik / kechiktir @demand-takes-form(VERBAL_NOUN)
    recommending-and-insisting.4:
      say: S ishchilar=worker+PLURAL | R kompaniyadan=company+from@verb-takes-case(talab_qilmoq,ABLATIVE) | O2 ish_haqini=wage | V2 oshirishni=raise:oshirmoq+VERBAL_NOUN@demand-takes-form(VERBAL_NOUN) | V talab_qilishdi=demand+PAST .
      clauses: 2=O
      also: S O2 V2 R V / R S O2 V2 V
      not: oshirishni > oshiradi / oshirdi / oshirsa @demand-takes-form(VERBAL_NOUN)
    recommending-and-insisting.5:
      say: S [ siz=you ] | R [ menga=i+to ] | O2 boshqa=other taʼminotchi=supplier | V2 qidirishni=look-for+VERBAL_NOUN@demand-takes-form(VERBAL_NOUN) | V tavsiya_qilasizmi=recommend+QUESTION ?
      clauses: 2=O
      also: S O2 V2 R V
    story.1:
      say: X aytishlaricha=say , | S yangi=new mijoz=client — badavlat=wealthy bankir=banker | O kutishni=wait | V yomon_koʻrar=hate emish=EVIDENTIAL .
    story.2:
      say: T2 ertaga=tomorrow | T2b roppa-rosa=precisely:roppa-rosa soat=oclock toʻqqizda=nine+at | P2 shu_yerda=here:shu_yerda | V2 boʻlishingizni=be+you | V talab_qilaman=demand+i>insist+i .
      clauses: 2=O
    story.3:
      say: S Mia=mia | T yigirma=twenty daqiqa=minute kech=late-adv | V keladi=arrive:kelmoq | L2 va=and | M2 hayajon_bilan=nervously:hayajon_bilan | P2 boʻm-boʻsh=empty majlislar_zaliga=conference-room+to | V2 kiradi=enter .
      clauses: 2=main
    story.4:
      say: M men=i tufayli=because-of | O mijozni=client | V yoʻqotdikmi=lose+we+QUESTION ?
    story.5:
      say: S2 u=he | T2 oʻnda=ten+at | V2 kelishi=come>expect | V kutilyapti=expect+PASSIVE , | L3 lekin=but | O4 sizni=you | M4 yaxshi=well | V4 bilganim=know+i | L4 uchun=because:uchun | O3 toʻqqizda=nine+at | V3 dedim=say:demoq+i .
      clauses: 2=S 3=main 4=under-3
  questions:
    - Mia qancha kechikadi? | Yigirma daqiqa. | Besh daqiqa. | Bir soat.
    - Mijoz nega u yerda yoʻq? | Uchrashuv keyinroq boshlanadi. | U allaqachon ketib qolgan. | U poyezdga kechikkan.

two-sides:
  title: Ikki tomon
  patterns:
    contrasting-facts:
      name: Ikki faktni qarshilantirish
      shape: S V , S esa V
      notes: whereas-with(esa) linker-after-subject parallel-halves
    despite-obstacles:
      name: Toʻsiqqa qaramay oʻzgarmaydigan holat
      shape:
        - M+ga qaramay , S V
        - S V+sa ham , S V
      notes: despite-with(qaramay) postposition-takes-case(qaramay,DATIVE) even-if-with(-sa_ham)
      forms:
        - yomgʻir → yomgʻirga qaramay
        - tuyulmoq → tuyulsa ham
  sentences:
    contrasting-facts.1:
      say: S Omar=omar — | C optimist=optimist , | S2 xotini=wife+his | L2 esa=whereas@whereas-with(esa) | C2 pessimist=pessimist .
      clauses: 2=main
      also: S2 — C2 , S L2 C
      not: xotini esa > esa xotini @linker-after-subject / xotini chunki / xotini uchun @whereas-with(esa)
    contrasting-facts.2:
      say: E menga=i+DATIVE | S zamonaviy=contemporary meʼmorchilik=architecture | V yoqadi=like , | S2 akam=older-brother+my | L2 esa=whereas@whereas-with(esa) | O2 oʻrta_asr=medieval:oʻrta_asr qalʼalarini=castle+PLURAL | V2 afzal_koʻradi=prefer .
      clauses: 2=main
      also:
        - S E V , S2 L2 O2 V2
        - akam oʻrta asr qalʼalarini afzal koʻradi, menga esa zamonaviy meʼmorchilik yoqadi.
    contrasting-facts.3:
      say: S shahar=town>urban aholisi=population | V koʻpaymoqda=multiply>grow , | S2 qishloq=village>rural aholisi=population | L2 esa=whereas@whereas-with(esa) | V2 kamaymoqda=diminish>shrink .
      clauses: 2=main
      also: S2 V2 , S L2 V
      not: qishloq aholisi esa > esa qishloq aholisi / qishloq esa aholisi @linker-after-subject / qishloq aholisi uchun @whereas-with(esa)
    contrasting-facts.4:
      say: S [ sening=your>you ] maoshing=salary+your | C oʻzgarmas=fixed:oʻzgarmas , | S2 mening=my daromadim=income+my | L2 esa=whereas@whereas-with(esa) | T2 har=every oy=month | V2 oʻzgarib_turadi=change-intransitive .
      clauses: 2=main
      also:
        - S2 T2 V2 , S L2 C
        - sening maoshing oʻzgarmas, mening esa daromadim har oy oʻzgarib turadi.
        - sening maoshing oʻzgarmas, daromadim esa har oy oʻzgarib turadi.
    contrasting-facts.5:
      say: S boyqushlar=owl+PLURAL | T odatda=usually | Tb tunda=night+at | V ov_qiladi=hunt , | S2 burgutlar=eagle+PLURAL | L2 esa=whereas@whereas-with(esa) | T2 kunduzi=daytime | V2 ov_qiladi=hunt .
      clauses: 2=main
      also:
        - T S Tb V , S2 L2 T2 V2 / S2 T2 V2 , S L2 T Tb V
        - boyqushlar odatda tunda ov qiladi, burgutlar esa kunduzi.
        - boyqushlar odatda tunda, burgutlar esa kunduzi ov qiladi.
      not: burgutlar esa > esa burgutlar @linker-after-subject / burgutlar chunki @whereas-with(esa) / burgutlarni esa @subject-case(NOMINATIVE)
    despite-obstacles.1:
      say: M kuchli=heavy-intense yomgʻirga=rain+DATIVE qaramay=despite@despite-with(qaramay) , | S [ u=she ] | O birinchi=first marafonini=marathon+her | V tugatdi=finish+PAST .
      also: S (M O) V
      not: yomgʻirga > yomgʻir / yomgʻirni / yomgʻirdan @postposition-takes-case(qaramay,DATIVE)
    despite-obstacles.2:
      say: O2 romanimni=novel+my | S2 hech_kim=nobody | V2 nashr_qilmasa=publish+not+CONDITIONAL | L2 ham=even-if@even-if-with(-sa_ham) , | S [ men=i ] | O yozishda=write+in | V davom_etaman=continue .
      also:
        - S2 O2 V2 L2 , S O V / S , (O2 S2) V2 L2 , O V
        - S O V , (O2 S2) V2 L2
      not: nashr_qilmasa > nashr_qilsa @negative-concord(hech_kim) / nashr_qilmaydi / nashr_qilmaslik @verb-form-before(ham,CONDITIONAL)
    despite-obstacles.3:
      say: M kamtarona=modest-small pensiyasiga=pension+his+DATIVE qaramay=despite@despite-with(qaramay) , | S [ u=he ] | R qoʻshnilariga=neighbor+PLURAL+his+to | T doim=always | Mb saxiylik_bilan=generously | V yordam_beradi=help .
      also: (M , S / S M) (R T Mb / T R Mb / T Mb R) V
    despite-obstacles.4:
      say: S2 qoidalar=rule+PLURAL | C2 bemaʼni=absurd | V2 tuyulsa=seem:tuyulmoq+CONDITIONAL | L2 ham=even-if@even-if-with(-sa_ham) , | S [ sizlar=you-plural ] | O [ ularga=they+to ] | V boʻysunishingiz=obey kerak=must .
      also: S2 C2 V2 L2 , O S V / S , S2 C2 V2 L2 , O V
    despite-obstacles.5:
      say: M bir_necha=several muvaffaqiyatsizlikka=setback+DATIVE qaramay=despite@despite-with(qaramay) , | S [ biz=we ] | T hali_ham=still | Mb natijadan=outcome+from | C umidvormiz=optimistic:umidvor+be .
      also: (M , S / S M) (T Mb) C
      not: muvaffaqiyatsizlikka qaramay > qaramay muvaffaqiyatsizlikka @word-after-noun(qaramay) / muvaffaqiyatsizlik qaramay / muvaffaqiyatsizlikdan qaramay @postposition-takes-case(qaramay,DATIVE)
    story.1:
      say: S Nina=nina | O yulduzlarni=star+PLURAL | V tomosha_qilmoqchi=watch+want , | S2 Leo=leo | L2 esa=whereas | P2 kamin=fireplace yonida=next-to | V2 qolmoqchi=stay+want .
      clauses: 2=main
    story.2:
      say: M2 yolgʻiz=alone | V2 borishimga=go+i toʻgʻri_kelsa=must:toʻgʻri_kelmoq | L2 ham=even-if , | P tepalikka=hill+to | V chiqaman=climb+i>go+i .
    story.3:
      say: M muzdek=icy shamolga=wind qaramay=despite , | S Leo=leo | O uning=her teleskopini=telescope | V koʻtarib_boradi=carry | L2 va=and | M2 tinmay=constantly | V2 toʻngʻillaydi=grumble .
      clauses: 2=main
    story.4:
      say: P tepada=top:tepa+at | S u=he | M teleskopdan=telescope+through | V qaraydi=look | L2 va=and | M2 hayratdan=amazement+from | V2 nafasi_ichiga_tushib_ketadi=gasp .
      clauses: 2=main
    story.5:
      say: T ikki=two soatdan=hour keyin=after>later | S Nina=nina | O uyga=home+to ketishni=go:ketmoq | M juda-juda=desperately:juda-juda | V xohlaydi=want , | S2 Leo=leo | L2 esa=whereas | O2 ketishdan=leave | V2 bosh_tortadi=refuse .
      clauses: 2=main
  questions:
    - Leo tepalikka chiqayotganda nima qiladi? | Teleskopni koʻtarib boradi. | Qoʻshiq aytadi. | Suratga oladi.
    - Oxirida kim uyga ketishni xohlaydi? | Nina. | Leo. | Ikkalasi ham.
