imagining:
  title: Hayal kurma
  patterns:
    unreal-condition:
      name: Farklı bir durumu hayal etme
      shape: S V+seydi S V+rdi
      notes: unreal-condition-with(-seydi) unreal-result-with(-rdi) past-form-for-unreal
      forms:
        - olmak → olsa, olsaydı
        - öğrenmek → öğrenirdim, öğrenmezdim
    making-wishes:
      name: Dilek bildirme
      shape:
        - keşke S V+se
        - keşke S V+seydi
        - S V+mek isterdi
      notes: wish-with(keşke) verb-form-after(keşke,CONDITIONAL) wish-with(isterdi)
      forms:
        - olmak → keşke olsa
        - görebilmek → keşke görebilseydin
  sentences:
    unreal-condition.1:
      say: S2 daha=more çok=much zamanım=time+my | V2 olsaydı=be+if>have+if@unreal-condition-with(-saydı) | O başka=other [ bir=INDEFINITE ] dil=language | V öğrenirdim=learn+i@unreal-result-with(-irdi) .
      also:
        - O V S2 V2
        - daha çok zamanım olsaydı bir başka dil öğrenirdim.
        - zamanım daha çok olsaydı başka bir dil öğrenirdim.
        - zamanım daha çok olsaydı bir başka dil öğrenirdim.
      not: olsaydı > olsaydım @verb-agrees / olursa @word-for-this-sense(olsaydı,olursa) / olseydi @vowel-harmony
    unreal-condition.2:
      say: C2 milyoner=millionaire | V2 olsaydın=be+if+you@unreal-condition-with(-saydı) | O ne=what | V yapardın=do+you@unreal-result-with(-ardı) ?
      also: O V C2 V2
      not: yapardın > yaptın / yapıyorsun / yapacaksın @unreal-result-with(-ardı)
    unreal-condition.3:
      say: S2 maaşlarımız=salary+PLURAL+our | C2 daha=more yüksek=high | V2 olsaydı=be+if@unreal-condition-with(-saydı) | O daha=more büyük=big [ bir=INDEFINITE ] daire=apartment | V alırdık=buy+we .
      also:
        - O V S2 C2 V2
        - daha yüksek maaşlarımız olsaydı daha büyük bir daire alırdık.
      not: alırdık > aldık / alıyoruz @unreal-result-with(-ırdı) / alırdız @verb-agrees
    unreal-condition.4:
      say: S2 bu=this tünelin=tunnel+of aydınlatması=lighting+its | C2 daha=more iyi=good | V2 olsaydı=be+if>have+if@unreal-condition-with(-saydı) | S bisikletliler=cyclist+PLURAL | O [ kendilerini=self ] | C daha=more güvende=safe:güvende | V hissederdi=feel .
      also:
        - S S2 C2 V2 O C V
        - S O C V S2 C2 V2
        - S2 C2 V2 O C V S
        - bu tünelin daha iyi aydınlatması olsaydı bisikletliler kendilerini daha güvende hissederdi.
        - bisikletliler, bu tünelin daha iyi aydınlatması olsaydı kendilerini daha güvende hissederdi.
    unreal-condition.5:
      say: S2 arılar=bee+PLURAL | V2 yok=disappear:yok_olmak olsaydı=disappear:yok_olmak+PART+if@unreal-condition-with(-saydı) | S birçok=many bitki=plant türü=species | V hayatta=life+in>survive kalamazdı=stay+can+not>survive+not .
      also: S (S2-V2 V)
    making-wishes.1:
      say: X keşke=wish:keşke+i@wish-with(keşke) | T sabahları=morning+PLURAL+in | S daha=more çok=much enerjim=energy+my | V olsa=be+CONDITIONAL>have .
      also:
        - (X T S) V
        - (T S) V X
        - X S V T
        - keşke sabahları enerjim daha çok olsa.
        - sabahları keşke enerjim daha çok olsa.
        - keşke enerjim sabahları daha çok olsa.
      not: olsa > var / olur @verb-form-after(keşke,CONDITIONAL) / olsam @verb-agrees
    making-wishes.2:
      say: X keşke=wish:keşke+i@wish-with(keşke) | S oda_arkadaşım=roommate+my | M bu_kadar=so-degree:bu_kadar yüksek_sesle=loudly | V horlamasa=snore+not+CONDITIONAL .
      also:
        - S (X M-V)
        - X M V S
      not: horlamasa > horlamıyor / horlamaz @verb-form-after(keşke,CONDITIONAL) / horlamasam @verb-agrees
    making-wishes.3:
      say: S Sara=sara | S2 hastanedeki=hospital+at programının=schedule+her+GENITIVE | C2 daha=more esnek=flexible | V2 olmasını=be+VERBAL_NOUN | V isterdi=want>wish@wish-with(isterdi) .
      clauses: 2=O
      also: S2 C2 V2 (S V)
    making-wishes.4:
      say: X keşke=wish:keşke@wish-with(keşke) | O bu=this gökkuşağını=rainbow | M bizimle=we+with [ birlikte=together ] | V görebilseydin=see+can+CONDITIONAL+you .
      also:
        - (X O M) V
        - (O M) V X
        - X M V O
        - X O V M
      not: görebilseydin > görebilirsin / görebildin / görebilmek @verb-form-after(keşke,CONDITIONAL)
    making-wishes.5:
      say: T [ hiç=ever ] | P2 sakin=quiet:sakin bir=INDEFINITE banliyöde=suburb+in | V2 yaşamayı=live+VERBAL_NOUN | V2b dilediğiniz=wish+PARTICIPLE+you@wish-with(dilemek) | V oluyor=happen>ever mu=QUESTION ?
      clauses: 2=S
      also:
        - P2 V2 V2b T V
        - P2 V2 V2b V T
        - P2 V2 T V2b V
    story.1:
      say: S Tom=tom | P sıcak=hot mutfağında=kitchen+his+in | M yorgun=tired ve=and keyifsiz=gloomy bir=INDEFINITE hâlde=state:hâl+in | O patates=potato | V soyuyor=peel .
    story.2:
      say: X keşke=wish:keşke+i | M restoran=restaurant yerine=instead-of | S bir=INDEFINITE yatım=yacht+my | V olsaydı=be+CONDITIONAL>have .
    story.3:
      say: S2 yatın=yacht+your | V2 olsaydı=be+if>have+if | T bütün=all gün=day | O ne=what | V yapardın=do+you ?
    story.4:
      say: P bir=INDEFINITE adaya=island+to | V yelken_açar=sail , | R2 köylülere=villager+PLURAL+to | O2 balık=fish yahnisi=stew | V2 pişirirdim=cook+i .
      clauses: 2=main
    story.5:
      say: X tebrikler=congratulations , | T az_önce=just | O bir=one restoran=restaurant daha=more>other | V açtın=open+you !
  questions:
    - Tom hayal kurarken ne yapıyor? | Patates soyuyor. | Bulaşık yıkıyor. | Ekmek pişiriyor.
    - Tom adada ne yapardı? | İnsanlara yemek pişirirdi. | Plajda uyurdu. | Ev yapardı.

regrets:
  title: Pişmanlıklar
  patterns:
    unreal-past:
      name: Farklı bir geçmişi hayal etme
      shape:
        - S V+seydi S V+rdi
        - S V+seydi S V+ecekti
      notes: unreal-past-with(-seydi) unreal-result-with(-rdi)
      forms:
        - çıkmak → çıksaydım, çıksaydın, çıksaydı, çıksaydık
        - gelmek → gelmeseydi
    past-mistakes:
      name: Yapılmış olması gerekenler
      shape:
        - S O V+meliydi
        - S O V+memeliydi
      notes: should-have-with(-meliydi) vowel-harmony
      forms:
        - okumak → okumalıydım
        - harcamak → harcamamalıydık
  sentences:
    unreal-past.1:
      say: T2 daha=more erken=early | V2 çıksaydım=leave:çıkmak+if+PAST+i@unreal-past-with(-saydı) | O trene=train+to | V yetişirdim=catch-transport+i .
      also:
        - O (T2-V2 V)
        - T2 V2 V O
      not: çıksaydım > çıkarsam @word-for-this-sense(çıksaydım,çıkarsam) / çıksamdı @word-before-word(-dı,-m) / çıkseydim @vowel-harmony
    unreal-past.2:
      say: O2 tarife=recipe+to | V2 uysaydın=follow:uymak+if+PAST+you@unreal-past-with(-saydı) | S krepler=pancake+PLURAL | V yanmazdı=burn-intransitive+not .
      also:
        - S (O2-V2 V)
        - O2 V2 V S
      not: yanmazdı > yanmadı / yanmıyor @unreal-result-with(-mazdı) / yanmazdın @verb-agrees
    unreal-past.3:
      say: O2 başka=other [ bir=INDEFINITE ] güzergâh=route | V2 seçseydik=choose+if+PAST+we@unreal-past-with(-seydi) | T daha=more erken=early>soon | V varırdık=arrive+we .
      also:
        - T V O2 V2
        - bir başka güzergâh seçseydik daha erken varırdık.
      not: seçseydik > seçersek @word-for-this-sense(seçseydik,seçersek) / seçseydiz @verb-agrees / seçsedik @form-by-previous-sound(-ydi)
    unreal-past.4:
      say: S2 helikopter=helicopter | V2 gelmeseydi=come+not+if+PAST@unreal-past-with(-seydi) | S denizciler=sailor+PLURAL | V boğulacaktı=drown@unreal-result-with(-acaktı) .
      also:
        - S (S2-V2 V)
        - S2 V2 V S
    unreal-past.5:
      say: S2 işvereni=employer+her | R2 [ ona=she+to ] | O2 daha=more çok=much [ para=money ] | V2 ödeseydi=pay+if+PAST@unreal-past-with(-seydi) | V istifa=resign eder=resign+PART miydi=QUESTION+PAST+she ?
      also:
        - R2 S2 O2 V2 V
        - V S2 R2 O2 V2
    past-mistakes.1:
      say: O sözleşmeyi=contract | M daha=more dikkatli=carefully | V okumalıydım=read+should+PAST+i@should-have-with(-malıydı) .
      also: M V O
      not: okumalıydım > okumalıyımdı @word-before-word(-dı,-m) / okumalıdım @form-by-previous-sound(-ydı) / okudumalıyım @word-before-word(-malı,-dı)
    past-mistakes.2:
      say: O2 bu=this ilacı=medication | V2 almadan=take-medicine+CONVERB | L2 önce=before | O [ bir=INDEFINITE ] doktora=doctor+to | V danışmalıydınız=consult+should+PAST+you@should-have-with(-malıydı) .
      also:
        - O (O2-V2-L2 V)
        - bu ilacı almadan bir doktora danışmalıydınız.
    past-mistakes.3:
      say: O bütün=all birikimimizi=savings+our | M mobilyaya=furniture+to | V harcamamalıydık=spend+not+should+PAST+we@should-have-with(-mamalıydı) .
      also:
        - M (O V)
        - O V M
      not: harcamamalıydık > harcamalımadık @word-before-word(-ma,-malı) / harcamamalıydız @verb-agrees / harcamemeliydik @vowel-harmony
    past-mistakes.4:
      say: S üretici=manufacturer , | O müşterileri=customer+PLURAL | M arızalı=faulty kablolar=cable+PLURAL hakkında=about | V uyarmalıydı=warn+should+PAST@should-have-with(-malıydı) .
      also:
        - (S O M) V
        - S O V M
        - S M V O
      not: uyarmalıydı > uyarmalıdı @form-by-previous-sound(-ydı) / uyardımalı @word-before-word(-malı,-dı) / uyarmeliydi @vowel-harmony
    past-mistakes.5:
      say: O [ onun=her ] eleştirisine=criticism+her+to | M daha=more sakin=calmly:sakin mi=QUESTION@question-particle-after-focus(mi) | V karşılık=respond vermeliydim=respond+PART+should+PAST+i@should-have-with(-meliydi) ?
      also:
        - M V O
        - onun eleştirisine daha sakin karşılık mı vermeliydim?
        - onun eleştirisine daha mı sakin karşılık vermeliydim?
      not: mi > mı / mu / mü @vowel-harmony
    story.1:
      say: S Bay_Silva=mr-silva | P uzun=long bir=INDEFINITE geziden=trip+from | V dönüyor=return | L2 ve=and | O2 bahçesini=garden+his | C2 yabani_otlarla=weed+PLURAL+with dolu=full | V2 buluyor=find .
      clauses: 2=main
    story.2:
      say: X özür_dilerim=sorry , | O bahçenizi=garden+your | V ihmal=neglect etmemeliydim=neglect+PART+not+should+i .
    story.3:
      say: T sonra=then | P çitin=hedge:çit+of arkasında=behind | O kocaman=enormous bir=INDEFINITE bal_kabağı=pumpkin | V keşfediyorlar=discover+they .
    story.4:
      say: P2 burada=here | V2 olsaydım=be+if+PAST+i | O bu=this bitkiyi=plant | M yabani_otlarla=weed+PLURAL+with birlikte=together | V sökerdim=remove:sökmek+i .
    story.5:
      say: S bal_kabağı=pumpkin | O ödül=prize | V kazanıyor=win , | S2 Omar=omar da=also>and | T2 artık=now:artık | O2 kendine=self+to | M2@manner-before-verb gururla=proudly | C2 bahçıvan=gardener | V2 diyor=call-name .
      clauses: 2=main
  questions:
    - Bal kabağı nerede büyüyor? | Çitin arkasında. | Bahçe kapısının yanında. | Bir bankın altında.
    - Bal kabağı fidesi neden hayatta kaldı? | Omar bahçeyi ihmal etti. | Omar onu her gün suladı. | Bay Silva üstünü örttü.

getting-things-done:
  title: İşleri halletme
  patterns:
    having-things-done:
      name: Bir işi başkasına yaptırma
      shape:
        - S O V+dir …
        - S O V+t …
      notes: have-done-with(-dir) form-by-previous-sound(-t)
      forms:
        - etmek → ettirmek
        - basmak → bastırmak
        - boyamak → boyatmak
        - çevirmek → çevirtmek
    making-and-letting:
      name: Birine bir şey yaptırma ya da izin verme
      shape:
        - S R+e O+i V+dir …
        - S V+mesine izin veriyor
      notes: causative-with(-dir) permission-with(izin_vermek) verb-takes-case(izin_vermek,DATIVE)
      forms:
        - değiştirmek → değiştirtmek
        - hatırlamak → hatırlatmak
        - tutmak → tutmama izin veriyor
  sentences:
    having-things-done.1:
      say: O dizüstü_bilgisayarımı=laptop+my | P pazarın=market+of yakınındaki=near bir=INDEFINITE dükkânda=store:dükkân+at | V tamir=repair ettirdim=repair+PART+CAUSATIVE+i@have-done-with(-tir) .
      also: P (O V)
      not: ettirdim > etdirdim @form-by-previous-sound(-tir) / ettırdım @vowel-harmony / edildim @have-done-with(-tir)
    having-things-done.2:
      say: T gelecek=next hafta=week | O mutfağın=kitchen+of tavanını=ceiling+its | V boyatıyoruz=paint+CAUSATIVE+we@have-done-with(-t) .
      also:
        - O (T V)
        - T V O
      not: boyatıyoruz > boyadırıyoruz @form-by-previous-sound(-t) / boyanıyoruz @have-done-with(-t) / boyatiyoruz @vowel-harmony
    having-things-done.3:
      say: O diplomamı=diploma+my | M İngilizceye=english+into | P nerede=where | V çevirtebilirim=translate+CAUSATIVE+can+i@have-done-with(-t) ?
      also:
        - (O P) M V
        - P M V O
        - M O P V
        - M P V O
        - O P V M
    having-things-done.4:
      say: T kıştan=winter+from önce=before | O bacanızı=chimney+your | V temizletmelisiniz=clean-verb+CAUSATIVE+should+you@have-done-with(-t) .
      also:
        - O (T V)
        - T V O
      not: temizletmelisiniz > temizledirmelisiniz @form-by-previous-sound(-t) / temizlenmelisiniz @have-done-with(-t) / temizletmalısınız @vowel-harmony
    having-things-done.5:
      say: S Bayan_Novak=ms-novak | M konferans=conference için=for | O yeni=new broşürler=brochure+PLURAL | V bastırdı=print+CAUSATIVE@have-done-with(-tır) .
      also:
        - M S O V
        - S O V M
        - M O V S
    making-and-letting.1:
      say: S müşteri=client | R bize=we+to | O tasarımı=design | T üç=three kez=time-occasion | V değiştirtti=change+CAUSATIVE@causative-with(-t) .
      also:
        - (S R O T) V
        - S (O T) V R
        - S R T V O
      not: bize > bizi / biz / bizden @verb-takes-case(değiştirtmek,DATIVE)
    making-and-letting.2:
      say: S ev_sahibim=landlady+my | O2 bisikletimi=bicycle+my | P2 bodrumda=cellar+in | V2 tutmama=keep-store+VERBAL_NOUN+i+DATIVE | V izin=let@permission-with(izin_vermek) veriyor=let+PART .
      clauses: 2=O
      also:
        - S P2 O2 V2 V
        - (O2 P2) V2 (S V)
        - S V O2 P2 V2
      not: tutmama > tutmamı / tutmak / tutmam @verb-takes-case(izin_vermek,DATIVE)
    making-and-letting.3:
      say: S bu=this melodi=melody | R [ bana=i+to ] | T hep=always:hep | O eşimi=wife+my | V hatırlatır=remember+CAUSATIVE>think@causative-with(-t) .
      also:
        - (S R T) O V
        - S R O (T V)
        - S T O V R
        - S T O R V
        - S O R T V
        - R T O V S
      not: hatırlatır > hatırlar @causative-with(-t) / hatırladırır @form-by-previous-sound(-t) / hatırlatırım @verb-agrees
    making-and-letting.4:
      say: X [ lütfen=please ] | S2 köpeğinin=dog+your+GENITIVE@subject-as-owner | O2 halıyı=rug | V2 kemirmesine=chew:kemirmek+VERBAL_NOUN+DATIVE | V izin=let@permission-with(izin_vermek) verme=let+PART+not+IMPERATIVE .
      clauses: 2=O
      also:
        - X O2 S2 V2 V
        - (S2 O2) V2 (X V)
        - X V S2 O2 V2
    making-and-letting.5:
      say: S Sara=sara ile=and:ile Omar=omar | T dün=yesterday | S2 kızlarının=daughter+their+GENITIVE | O2 pastayı=cake | V2 süslemesine=decorate+VERBAL_NOUN+DATIVE | V izin=let@permission-with(izin_vermek) verdi=let+PART .
      clauses: 2=O
      also:
        - (S T (S2 O2)-V2) V
        - S S2 (T O2) V2 V
        - Omar ile Sara dün kızlarının pastayı süslemesine izin verdi.
        - dün Omar ile Sara kızlarının pastayı süslemesine izin verdi.
        - S S2 O2 V2 V T
    story.1:
      say: S Omar=omar | M okul=school konseri=concert için=for | O tek=only-adj takım_elbisesini=suit+his | V temizletiyor=clean-verb+CAUSATIVE .
    story.2:
      say: V2 çıkmadan=leave:çıkmak+CONVERB | L2 önce=before | S3 kızının=daughter+his+GENITIVE , | P3 kucağında=lap+his+in | O3 kiraz=cherry | V3 yemesine=eat+VERBAL_NOUN | V izin=let veriyor=let+PART+he .
      clauses: 3=O
    story.3:
      say: P ceketinde=jacket+his+on | S kırmızı=red bir=INDEFINITE leke=stain | V beliriyor=appear , | S2 Sara=sara da=also>and | O2 onu=he | M2 kıpırdamadan=move+without>still-motionless | V2 ayakta=foot+on>stand bekletiyor=wait+CAUSATIVE>stand .
      clauses: 2=main
    story.4:
      say: P lekenin=stain+of üzerine=over | M sakince=calmly | O bir=INDEFINITE lale=tulip | V iğneliyor=pin-verb+she .
    story.5:
      say: P konserde=concert+at | S iş_arkadaşları=colleague+PLURAL+his , | S2 onun=he+GENITIVE | T2 hiç=never | C2 bu_kadar=so-degree:bu_kadar şık=elegant | V2 görünmediğini=look-seem+not+that-clause | V söylüyor=say .
      clauses: 2=O
  questions:
    - Lekeye ne yol açıyor? | Kiraz. | Domates çorbası. | Kırmızı boya.
    - Sara sorunu nasıl çözüyor? | Lekeyi gizliyor. | Ceketi yıkıyor. | Ödünç bir takım elbise alıyor.

cause-and-effect:
  title: Neden ve sonuç
  patterns:
    degree-and-result:
      name: Etkinin ne kadar güçlü olduğunu söyleme
      shape: S o kadar C ki S V
      notes: degree-result-with(o_kadar_…_ki) clause-after-main
    growing-together:
      name: Birlikte değişen iki şey
      shape:
        - ne kadar … V+rse o kadar … V
        - V+dikçe S V
      notes: the-more-with(ne_kadar,o_kadar) in-step-with(-dikçe)
      forms:
        - yapmak → yaptıkça
        - uzamak → uzadıkça
  sentences:
    degree-and-result.1:
      say: S çorba=soup | C o_kadar=so-degree tuzluydu=salty+be+PAST | L2 ki=that-clause@degree-result-with(o_kadar_…_ki) | S2 kimse=nobody@negative-concord(kimse) | V2 yiyemedi=eat+can+not .
      also:
        - çorba o kadar tuzluydu ki yiyemedi kimse.
        - C L2 S , S2 V2
      not: ki > için / kadar / göre @fixed-pair(o_kadar,ki)
    degree-and-result.2:
      say: S sis=fog | C o_kadar=so-degree yoğundu=dense+be+PAST | L2 ki=that-clause@degree-result-with(o_kadar_…_ki) | O2 köprüyü=bridge | V2 göremedik=see+can+not+we .
      also:
        - C L2 S , O2 V2
        - S C L2 V2 O2
      not: ki > ku / kı @word-never-changes(ki) / için @fixed-pair(o_kadar,ki)
    degree-and-result.3:
      say: M o_kadar=so-degree kendinden_emin=confidently | V konuştu=speak+she | L2 ki=that-clause@degree-result-with(o_kadar_…_ki) | S2 yatırımcılar=investor+PLURAL | O2 her=every kelimesine=word+her+to | V2 inandı=believe .
      also: M V L2 O2 (S2 V2)
    degree-and-result.4:
      say: C o_kadar=so-degree>such yorucu=exhausting bir=INDEFINITE gündü=day+be+PAST | L2 ki=that-clause@degree-result-with(o_kadar_…_ki) | T2 akşam_yemeğinde=dinner+at | V2 uyuyakaldım=fall-asleep+i .
      not: ki > kü @word-never-changes(ki) / için / kadar @fixed-pair(o_kadar,ki)
    degree-and-result.5:
      say: S o_kadar=so-degree [ çok=many:çok ] aday=candidate | V vardı=exist+PAST | L2 ki=that-clause@degree-result-with(o_kadar_…_ki) | S2 mülakatlar=job-interview+PLURAL | T2 bütün=all hafta=week | V2 sürdü=last-verb .
      also: S V L2 T2 S2 V2
    growing-together.1:
      say: M2 ne_kadar=how-much>more [ çok=much>more ] | V2 pratik=practice-verb yaparsam=practice-verb+PART+if+i | M o_kadar=so-degree>more@the-more-with(ne_kadar,o_kadar) kendimden_emin=confidently | V konuşuyorum=speak+i .
      not: yaparsam > yapıyorum / yapmak / yaptım @verb-form-after(ne_kadar,CONDITIONAL)
    growing-together.2:
      say: S2 kredi=loan | C2 ne_kadar=how-much büyük=big | V2 olursa=be+if | S aylık=monthly ödemeler=payment+PLURAL [ de=also ] | C o_kadar=so-degree@the-more-with(ne_kadar,o_kadar) yüksek=high | V olur=be .
      also:
        - kredi ne kadar yüksek olursa aylık ödemeler de o kadar büyük olur.
        - S2 C2 V2 C V S
      not: olursa > oluyor / olmak / olduğu @verb-form-after(ne_kadar,CONDITIONAL)
    growing-together.3:
      say: O2 gözlerinizi=eye+PLURAL+your | M2 ne_kadar=how-much>more [ çok=much>more ] | V2 ovuşturursanız=rub+if+you | M o_kadar=so-degree>more@the-more-with(ne_kadar,o_kadar) [ çok=much>more ] | V kaşınırlar=itch+they .
      also: M2 O2 V2 M V
    growing-together.4:
      say: O2 ne_kadar=how-much az=little-amount>less plastik=plastic | V2 kullanırsak=use+if+we | O çevreye=environment+to | M o_kadar=so-degree@the-more-with(ne_kadar,o_kadar) az=little-amount>less | V zarar=harm-verb veririz=harm-verb+PART+we .
      also: O2 V2 M (O V)
    growing-together.5:
      say: S2 kuraklık=drought | V2 uzadıkça=last-verb:uzamak+CONVERB>last-verb+long-time@in-step-with(-dıkça) | S buğday=wheat | V pahalılaştı=expensive+become .
      also: S (S2-V2 V)
      not: uzadıkça > uzadıkca @form-by-previous-sound(-ça) / uzadikçe @vowel-harmony / uzadığı @in-step-with(-dıkça)
    story.1:
      say: S Bay_Silva'nın=mr-silva+of kedisi=cat+his | P bir=INDEFINITE çam_ağacında=pine-tree+in | Pb o_kadar=so-degree yükseğe=high-adv | V tırmanıyor=climb | L2 ki=that-clause | S2 kimse=nobody | O2 ona=it+to | V2 ulaşamıyor=reach+can+not .
    story.2:
      say: S2 komşular=neighbor+PLURAL | M2 ne_kadar=how-much yüksek_sesle=loudly | V2 bağırırsa=shout+if | S kedi=cat>it de=also | P dal=branch boyunca=along | Pb o_kadar=so-degree uzağa=far+to | V sürünüyor=crawl .
    story.3:
      say: S Leo=leo | P ağaca=tree+to | V tırmanıyor=climb | L2 ama=but | M2 o_kadar=so-degree | V2 korkuyor=fear-verb>become+scared | L3 ki=that-clause | V3 kıpırdayamıyor=move+can+not+he .
      clauses: 2=main 3=under-2
    story.4:
      say: S kedi=cat | V esniyor=yawn , | P2 onun=he+of üzerinden=over | V2 geçiyor=pass>step-verb | L3 ve=and | M3 akşam_yemeği=dinner için=for | V3 aşağı=down iniyor=descend .
      clauses: 2=main 3=main
    story.5:
      say: S Bay_Silva=mr-silva | O bir=INDEFINITE merdiven=ladder | V getiriyor=bring | L2 ve=and | R3 hiçbir=any:hiçbir gazeteciye=journalist+to | V3 söylemeyeceğine=tell+not+FUTURE | V2 söz=promise veriyor=promise+PART .
      clauses: 2=main 3=O2
  questions:
    - Leo neden kıpırdayamıyor? | Korktuğu için. | Yaralandığı için. | Paltosu takıldığı için.
    - Sonunda merdivene kimin ihtiyacı oluyor? | Leo'nun. | Kedinin. | Bir komşunun çocuğunun.

in-what-order:
  title: Hangi sırayla?
  patterns:
    earlier-past:
      name: Daha önce olmuş olanlar
      shape: V+diğinde S V+mişti
      notes: earlier-past-with(-mişti) vowel-harmony
      forms:
        - kapanmak → kapanmıştı
        - onarmak → onarmıştık
        - kullanmak → kullanmış mıydın?
    time-limits:
      name: Bir şeyin ne zaman başladığını ya da bittiğini söyleme
      shape:
        - V+r V+mez S V
        - V+ene kadar S V
      notes: as-soon-as-with(-r_…_-mez) until-with(-ene_kadar)
      forms:
        - bitmek → biter bitmez
        - olmak → olana kadar, oluncaya kadar
  sentences:
    earlier-past.1:
      say: S2 [ ben=i ] | V2 vardığımda=reach:varmak+when-link+i | S büyükelçilik=embassy | T [ çoktan=already:çoktan ] | V kapanmıştı=close:kapanmak+PAST_PERFECT@earlier-past-with(-mıştı) .
      also:
        - S (S2-V2 T-V)
        - S2 V2 T (S V)
      not: kapanmıştı > kapanmışdı @form-by-previous-sound(-tı) / kapandımış @word-before-word(-mış,-tı) / kapanacak @tense-matches-time
    earlier-past.2:
      say: S Mia=mia | O2 müşterinin=client+of sorusunu=question+POSSESSIVE | V2 yanlış_anlamış=misunderstand+PERFECT@earlier-past-with(-mış_olduğunu) olduğunu=be+that-clause+she | V fark=realize etti=realize+PART .
      clauses: 2=O
      also: O2 V2 (S V)
    earlier-past.3:
      say: S2 tesisatçı=plumber | V2 geldiğinde=come+when-link>arrive+when-link | S [ biz=we ] | O sızıntıyı=leak-noun | T [ çoktan=already:çoktan ] | V gidermiştik=fix:gidermek+PAST_PERFECT+we@earlier-past-with(-mişti) .
      also:
        - (S2-V2 S O) T V
        - (S2-V2 S) T O V
        - S (O T) V S2 V2
        - S2 V2 S T V O
      not: gidermiştik > gidermişizdi @person-ending-on(-ti) / gidermişdik @form-by-previous-sound(-ti) / gidereceğiz @tense-matches-time
    earlier-past.4:
      say: O2 biyoloji=biology | V2 okumaya=study | V2b başlamadan=start+CONVERB | L2 önce=before | T [ hiç=ever ] | O mikroskop=microscope | V kullanmış=use+PAST_PERFECT@earlier-past-with(-mış_mıydı) mıydın=QUESTION+PAST+you ?
      also:
        - T O V O2 V2 V2b L2
        - O2 V2 V2b L2 O V T
        - T O2 V2 V2b L2 O V
        - O2 V2 V2b L2 O T V
        - biyoloji okumaya başlamadan hiç mikroskop kullanmış mıydın?
    earlier-past.5:
      say: S yolcular=passenger+PLURAL | C [ çok=very>furious ] öfkeliydi=furious:öfkeli+be+PAST | L2 çünkü=because | S2 eşyaları=belongings+their | V2 [ ortadan=vanish+PART ] kaybolmuştu=vanish+PAST_PERFECT@earlier-past-with(-muştu) .
      also: S C , S2 V2 L2
      not: kaybolmuştu > kaybolmuşdu @form-by-previous-sound(-tu) / kaybolmıştı @vowel-harmony / kayboldumuş @word-before-word(-muş,-tu)
    time-limits.1:
      say: S2 seminer=seminar | V2 biter=end-verb bitmez=end-verb+not>end-verb+as-soon-as@as-soon-as-with(biter_bitmez) | O [ seni=you ] | V arayacağım=call+FUTURE+i .
      also: (S2-V2 O V)
      not: biter bitmez > bitmez biter @word-before-word(biter,bitmez) / bitti bitmez / biter bitmiyor @fixed-pair(-er,-mez)
    time-limits.2:
      say: O karışımı=mixture | C2 pürüzsüz=smooth | V2 olana=become+CONVERB | L2 kadar=until@until-with(-ana_kadar) | M yavaşça=gently | V karıştır=stir+IMPERATIVE .
      also:
        - (O C2-V2-L2 M) V
        - (O M) V C2 V2 L2
      not: olana > olan / olmak / olur @fixed-pair(-ana,kadar)
    time-limits.3:
      say: S2 orkestra_şefi=conductor | V2 görünür=appear:görünmek görünmez=appear:görünmek+not>appear+as-soon-as@as-soon-as-with(görünür_görünmez) | S seyirciler=audience+PLURAL | V alkışlamaya=clap | Vb başladı=begin .
      also: S (S2-V2 V-Vb)
    time-limits.4:
      say: O2 ödemeyi=payment | V2 alana=receive+CONVERB | L2 kadar=until@until-with(-ana_kadar) | O projeye=project+to | V başlayamayız=start+can+not+we .
      also: (O2-V2-L2 O V)
      not: alana kadar > kadar alana @linker-last / alırız kadar / almak kadar @fixed-pair(-ana,kadar)
    time-limits.5:
      say: S yayalar=pedestrian+PLURAL | S2 trafik_ışığı=traffic-light | C2 yeşile=green+to | V2 dönene=turn+CONVERB>become | L2 kadar=until@until-with(-ene_kadar) | M sabırla=patiently | V bekledi=wait .
      also:
        - (S S2-C2-V2-L2 M) V
        - S M V S2 C2 V2 L2
    story.1:
      say: S Nina=nina , | S2 dizüstü_bilgisayarı=laptop+her | T2 şafakta=dawn+at | M2 birden=suddenly | V2 bozulana=break-down+CONVERB | L2 kadar=until | O tezi=thesis+her üzerinde=on | V çalıştı=work .
    story.2:
      say: T hiç=never | O yedek=backup | V almamıştı=take+not+PAST_PERFECT>make+she , | L2 bu_yüzden=so | M2 gözyaşları=tear+PLURAL içinde=in:içinde | O2 Tom'u=tom | V2 aradı=call+she .
      clauses: 2=main
    story.3:
      say: S Tom=tom>he | O2 haberi=news | V2 duyar=hear duymaz=hear+not>hear+as-soon-as | R ona=she+to | O basılı=print+PARTICIPLE bir=INDEFINITE kopya=copy | V getirdi=bring .
    story.4:
      say: S Nina=nina>she | T2 pazar=sunday günü=day>on | R2 ona=he+to | O2 bir=INDEFINITE taslak=draft | V2 gönderdiğini=send+that-clause | V unutmuştu=forget+PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: O hiçbir_şey=nothing | V anlamadım=understand+not+i | L2 ama=but | R2 her=every müşteriye=customer+to | M2 gururla=proudly | V2 gösteriyorum=show+i !
      clauses: 2=main
  questions:
    - Nina neyi unutmuştu? | Tom'da bir taslak olduğunu. | Şifresini. | Sınavının tarihini.
    - Tom tezi ne yapıyormuş? | Müşterilere gösteriyormuş. | Hatalarını düzeltiyormuş. | Üzerine tarif yazıyormuş.

making-a-case:
  title: Görüş savunma
  patterns:
    adding-a-point:
      name: Daha güçlü bir nokta ekleme
      shape:
        - sadece … değil , aynı zamanda …
        - V+mekle kalmadı , … de V
      notes: not-only-with(sadece_…_değil,aynı_zamanda) not-only-with(-mekle_kalmadı,de)
    one-or-none:
      name: İkisinden biri ya da hiçbiri
      shape:
        - ya … ya da …
        - ne … ne de …
      notes: either-or-with(ya_…_ya_da) neither-nor-with(ne_…_ne_de) single-negative(ne_…_ne_de)
  sentences:
    adding-a-point.1:
      say: S bu=this daire=apartment | C sadece=only sıcacık=cozy | X değil=not+be , | Cb aynı_zamanda=also:aynı_zamanda@not-only-with(sadece_…_değil,aynı_zamanda) hesaplı=affordable .
      also:
        - bu daire sadece hesaplı değil, aynı zamanda sıcacık.
        - bu daire sadece sıcacık değil, hesaplı aynı zamanda.
      not: değil > yok / hayır / olmaz @negation-with(değil)
    adding-a-point.2:
      say: S güneş=solar enerjisi=energy | M kömürden=coal+than | C sadece=only daha=more temiz=clean | X değil=not+be , | Cb aynı_zamanda=also:aynı_zamanda@not-only-with(sadece_…_değil,aynı_zamanda) daha=more ucuz=cheap .
      also:
        - güneş enerjisi sadece kömürden daha temiz değil, aynı zamanda daha ucuz.
        - güneş enerjisi sadece daha temiz değil, aynı zamanda kömürden daha ucuz.
        - güneş enerjisi kömürden sadece daha ucuz değil, aynı zamanda daha temiz.
        - güneş enerjisi kömürden sadece daha temiz değil, daha ucuz aynı zamanda.
    adding-a-point.3:
      say: O sorunu=problem | V tespit=identify etmekle=identify+PART+with | Vb kalmadınız=stay+not+you>not+only+you@not-only-with(-mekle_kalmadınız,de) , | O2 bir=INDEFINITE çözüm=solution [ de=also ] | V2 buldunuz=find+you .
      clauses: 2=main
      also:
        - sorunu tespit etmekle kalmadınız, bir de çözüm buldunuz.
        - sorunu tespit etmekle kalmadınız, çözüm de buldunuz.
      not: etmekle > etmek / etmeyi / etmeye @fixed-pair(-mekle,kalmamak)
    adding-a-point.4:
      say: S aşılar=vaccine+PLURAL | O sadece=only çocuklarımızı=child+PLURAL+our | X değil=not , | Ob bütün=whole toplumu=community [ da=also@not-only-with(sadece_…_değil,da) ] | V korur=protect .
      also:
        - O X , Ob V S
        - O X , Ob S V
      not: da > de @vowel-harmony / ta / ki @not-only-with(sadece_…_değil,da)
    adding-a-point.5:
      say: S [ o=she ] | C sadece=only iş_arkadaşım=colleague+my | X değil=not+be , | Cb aynı_zamanda=also:aynı_zamanda@not-only-with(sadece_…_değil,aynı_zamanda) en=most yakın=close-adj dostum=friend:dost+my .
      also:
        - o sadece iş arkadaşım değil, en yakın dostum aynı zamanda.
        - C X S , Cb
    one-or-none.1:
      say: O konferansı=conference | L@linker-before-verb [ ya=either ] | V erteleyebilir=postpone+can | L2 ya_da=or@either-or-with(ya_…_ya_da) | M2 çevrim_içi=online | V2 düzenleyebiliriz=hold-event+can+we .
      clauses: 2=main
      also: L O V L2 M2 V2
      not: ya_da > ne_de / hem_de / ile @fixed-pair(ya,ya_da)
    one-or-none.2:
      say: M tartışmaya=argument-quarrel+to | S ne=neither@neither-nor-with(ne_…_ne_de) zamanım=time+my | Sb ne_de=nor enerjim=energy+my | V var=exist>have+i@single-negative(ne_…_ne_de) .
      also:
        - M S V Sb
        - S (Sb V) M
        - tartışmaya ne enerjim ne de zamanım var.
        - tartışmaya ne enerjim var ne de zamanım.
        - S V M Sb
      not: ne_de > ya_da / hem_de / ve @fixed-pair(ne,ne_de)
    one-or-none.3:
      say: O başvurunuzu=application+your | M [ ya=either ] çevrim_içi=online | Mb ya_da=or@either-or-with(ya_…_ya_da) şahsen=in-person | V yapabilirsiniz=make+can+you>submit+can+you .
      also:
        - M Mb O V
        - başvurunuzu ya şahsen ya da çevrim içi yapabilirsiniz.
        - O M V Mb
        - M Mb V O
    one-or-none.4:
      say: O şikâyetime=complaint+my+to | S ne=neither@neither-nor-with(ne_…_ne_de) satıcı=seller | Sb ne_de=nor üretici=manufacturer | V cevap=answer verdi=answer+PART@single-negative(ne_…_ne_de) .
      also:
        - S Sb O V
        - (O S) V Sb
        - şikâyetime ne üretici ne de satıcı cevap verdi.
        - ne üretici ne de satıcı şikâyetime cevap verdi.
        - S Sb V O
        - şikâyetime ne üretici cevap verdi ne de satıcı.
      not: ne_de > ya_da / hem_de / değil @fixed-pair(ne,ne_de)
    one-or-none.5:
      say: L@linker-first [ ya=either ] | S bu=this termometre=thermometer | C arızalı=faulty+be | L2 ya_da=or@either-or-with(ya_…_ya_da) | S2 yüksek=high ateşin=fever+your | V2 var=exist>have+you .
      clauses: 2=main
      also:
        - L S2 V2 L2 S C
        - ya bu termometre arızalı ya da ateşin yüksek.
        - S L C L2 S2 V2
        - ya ateşin yüksek ya da bu termometre arızalı.
    story.1:
      say: S Tom'un=tom+of yeni=new tatlısı=dessert+his | O sadece=only şeftali=peach | X değil=not , | Ob zeytin=olive de=also | V içeriyor=contain .
    story.2:
      say: S ne=neither Mia=mia | Sb ne_de=nor Leo=leo | O bir=one kaşıktan=spoonful+than fazlasını=more:fazla | V yiyebiliyor=eat+can .
    story.3:
      say: X açıkçası=frankly | L@linker-first ya=either | O tarifi=recipe | V değiştirmelisin=change+must+you | L2 ya_da=or | O2 daha=more cesur=brave arkadaşlar=friend+PLURAL | V2 bulmalısın=find+must+you .
      clauses: 2=main
    story.4:
      say: S biraz=slightly alınan=offended:alınmak+PARTICIPLE Tom=tom , | O azıcık=some:azıcık sirke=vinegar | V ekliyor=add | L2 ve=and | O2 tatlıyı=dessert | C2 salata=salad olarak=as | V2 servis=serve ediyor=serve+PART .
      clauses: 2=main
    story.5:
      say: S arkadaşları=friend+PLURAL+his | O hepsini=everything:hepsi | V yiyor=eat | L2 ve=and | O2 ona=he+to | C2 dâhi=genius | V2 diyor=call-name .
      clauses: 2=main
  questions:
    - Tom yemeğe ne ekliyor? | Sirke. | Bal. | Krema.
    - Mia ile Leo salatayı nasıl buluyor? | Bayılıyorlar. | Fazla ekşi buluyorlar. | Fazla tatlı buluyorlar.

adding-detail:
  title: Ayrıntı ekleme
  patterns:
    owner-or-place:
      name: Sahibiyle ya da yeriyle tanımlama
      shape:
        - S+i V+en …
        - S+in V+diği …
      notes: whose-with(-i_…_-en) where-clause-with(-diği) relative-before-noun
      forms:
        - kızı çalıyor → kızı çalan arkadaşım
        - yazı geçirdik → yazı geçirdiğimiz ev
    extra-information:
      name: Arada ek bilgi verme
      shape:
        - C olan S …
        - … V+en S …
        - … V+diği S …
      notes: extra-information relative-before-noun relative-by-verb-form(olan)
      forms: mühendis → mühendis olan komşum
  sentences:
    owner-or-place.1:
      say: S2 kızı=daughter+her>daughter+whose-link | O2 çello=cello | V2 çalan=play-music+PARTICIPLE@whose-with(kızı_…_çalan) | S [ bir=INDEFINITE ] iş_arkadaşım=colleague+my | V var=exist>have+i .
      clauses: 2=in-S
      not: çalan > çaldığı @word-for-this-sense(çalan,çaldığı) / çalmak @relative-by-verb-form(-an) / çalen @vowel-harmony
    owner-or-place.2:
      say: S bu=this , | O2 ilk=first yazımızı=summer+our | M2 birlikte=together | V2 geçirdiğimiz=spend-time+PARTICIPLE+we>spend-time+we+where-link@where-clause-with(-diğimiz) | C kır_evi=cottage+be .
      clauses: 2=in-C
      also:
        - S , M2 O2 V2 C
        - (O2 M2) V2 C S
      not: geçirdiğimiz > geçiren @word-for-this-sense(geçirdiğimiz,geçiren) / geçirdik / geçirmek @where-clause-with(-diğimiz)
    owner-or-place.3:
      say: S2 uçuşları=flight+PLURAL+their>flight+whose-link | V2 iptal=cancel edilen=cancel+PART+PASSIVE+PARTICIPLE@whose-with(uçuşları_…_edilen) | S yolcular=passenger+PLURAL | O tazminat=compensation | V alacak=receive+FUTURE .
      clauses: 2=in-S
      also: O V S2 V2 S
      not: edilen > edildiği @word-for-this-sense(edilen,edildiği) / edilmek @relative-by-verb-form(-en) / edilan @vowel-harmony
    owner-or-place.4:
      say: O2 skuter=scooter | V2 kiralayabileceğim=rent-verb+can+PARTICIPLE+i>rent-verb+can+i+where-link@where-clause-with(-eceğim) | O bir=INDEFINITE yer=place | V biliyor=know musunuz=QUESTION+you ?
      clauses: 2=in-O
      also:
        - bir skuter kiralayabileceğim yer biliyor musunuz?
        - skuter kiralayabileceğim yer biliyor musunuz?
    owner-or-place.5:
      say: S Leo=leo , | S2 ilk=first romanı=novel+his>novel+whose-link | V2 çok=much>bestseller satan=sell+PARTICIPLE>become+bestseller@whose-with(romanı_…_satan) | M bir=INDEFINITE yazarla=author+with | V röportaj=interview-verb yaptı=interview-verb+PART .
      clauses: 2=in-M
      also: S2 V2 M (S V)
    extra-information.1:
      say: C2 emekli=retired [ bir=INDEFINITE ] mühendis=engineer | V2 olan=be+PARTICIPLE@extra-information | S komşum=neighbor+my | O teleskobumu=telescope+my | V tamir=repair etti=repair+PART .
      clauses: 2=in-S
      also:
        - O C2 V2 S V
        - emekli mühendis komşum teleskobumu tamir etti.
        - bir emekli mühendis olan komşum teleskobumu tamir etti.
        - teleskobumu emekli mühendis komşum tamir etti.
        - O V C2 V2 S
      not: olan > olduğu @word-for-this-sense(olan,olduğu) / kim / olmak @relative-by-verb-form(olan)
    extra-information.2:
      say: T2 onlarca=ten+PLURAL>decade yıl=year>decade | C2 boş=empty | V2 kalan=stay+PARTICIPLE>be@extra-information | S eski=old değirmen=mill | T şimdi=now | C [ bir=INDEFINITE ] müze=museum+be .
      clauses: 2=in-S
      also:
        - T2 C2 V2 S C T
        - T , T2 C2 V2 S C
      not: kalan > kaldığı @word-for-this-sense(kalan,kaldığı) / kalmak @relative-by-verb-form(-an) / kalen @vowel-harmony
    extra-information.3:
      say: O2 insanları=people>anyone | T2 nadiren=seldom | V2 öven=praise+PARTICIPLE@extra-information | S Bayan_Novak=ms-novak , | O eskizime=sketch+my+to | C başyapıt=masterpiece | V dedi=call-name .
      clauses: 2=in-S
      also:
        - T2 O2 V2 S , O C V
        - O , (O2 T2) V2 S C V
        - O2 T2 V2 S C V O
    extra-information.4:
      say: P2 Hindistan'dan=india+from | V2 aldığım=buy+PARTICIPLE+i@extra-information | S bu=this kumaş=fabric | M elle=hand+by | V boyanmış=dye+PASSIVE .
      clauses: 2=in-S
      also:
        - bu Hindistan'dan aldığım kumaş elle boyanmış.
        - M V P2 V2 S
      not: aldığım > alan @word-for-this-sense(aldığım,alan) / almak @relative-by-verb-form(-dığım) / aldıkım @form-of-word(-dık,-dığım)
    extra-information.5:
      say: S Leo=leo , | T2 bir_zamanlar=once-formerly | O2 gazetecilik=journalism | V2 okuduğu=study+PARTICIPLE+he>study+he+where-link@extra-information | P Kahire'ye=cairo+to | T sık_sık=often | V döner=return .
      clauses: 2=in-P
      also:
        - S T , T2 O2 V2 P V
        - T2 O2 V2 P (S T-V)
    story.1:
      say: O2 eski=old kitaplara=book+PLURAL+to | V2 bayılan=adore+PARTICIPLE | S Mia=mia , | P pazarda=market+at | Pb bunlardan=this+PLURAL+from>they birinin=one+of içinde=in:içinde | O bir=INDEFINITE fotoğraf=photo | V buluyor=find .
      clauses: 2=in-S
    story.2:
      say: P fotoğrafta=photo+in>it , | S2 Bay_Silva'nın=mr-silva+GENITIVE | V2 yaşadığı=live+PARTICIPLE | Pb evin=house+of verandasında=porch+its+on | S genç=young bir=INDEFINITE kadın=woman | V görülüyor=see+PASSIVE>show .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | O fotoğrafı=photo | R Bay_Silva'ya=mr-silva+to | V getiriyor=bring , | S2 o=he da=also | M2 sessizce=silently>silence , | V2 uzun_uzun=long-time:uzun_uzun>gaze bakıyor=look>gaze .
      clauses: 2=main
    story.4:
      say: S bu=this | C benim=my eşim=wife+my+be ; | O2 en_sevdiği=favorite kitabı=book | T2 kırk=forty yıl=year önce=ago | R2 birine=someone+to | V2 ödünç=lend vermiştim=lend+PART+i .
      clauses: 2=main
    story.5:
      say: T ertesi=next:ertesi sabah=morning | O o=that kitabı=book , | M Mia'dan=mia+from bir=INDEFINITE notla=note+with birlikte=together | P verandasında=porch+his+on | V buluyor=find+he .
  questions:
    - Kitaba ne olmuştu? | Bay Silva onu ödünç vermişti. | Eşi onu satmıştı. | Bir hırsız onu çalmıştı.
    - Bay Silva ertesi sabah ne buluyor? | Eşinin en sevdiği kitabı. | Başka bir fotoğraf. | Eski bir mektup.

decisions:
  title: Kararlar
  patterns:
    action-left-out:
      name: Bir eylemi atlama ya da yerine başkasını koyma
      shape:
        - V+mek yerine S V
        - V+meden S V
      notes: instead-with(yerine) without-doing-with(-meden)
      forms:
        - almak → almak yerine
        - danışmak → danışmadan
    preferring-an-action:
      name: Bir eylemi başka bir eyleme tercih etme
      shape:
        - V+mektense V+meyi tercih ederim
        - V+meyi V+meye tercih ederim
      notes: preference-with(-mektense) preference-with(tercih_etmek)
      forms:
        - binmek → binmektense
        - yürümek → yürümeyi tercih etmek
  sentences:
    action-left-out.1:
      say: O2 yeni=new [ bir=INDEFINITE ] dizüstü_bilgisayar=laptop | V2 almak=buy | L2 yerine=instead-of@instead-with(yerine) | O eskisini=old | V tamir=repair ettim=repair+PART+i .
      also: O V O2 V2 L2
      not: almak yerine > yerine almak @linker-last / aldım yerine / almaya yerine @verb-form-before(yerine,INFINITIVE)
    action-left-out.2:
      say: O kira_sözleşmesini=lease | O2 [ bir=INDEFINITE ] avukata=lawyer+to | V2 danışmadan=consult+without@without-doing-with(-madan) | V imzaladı=sign+he .
      also: (O O2-V2 V)
      not: danışmadan > danışmaksız / danışmak olmadan @without-doing-with(-madan) / danışmeden @vowel-harmony
    action-left-out.3:
      say: O2 birbirimizi=each-other | V2 suçlamak=blame | L2 yerine=instead-of@instead-with(yerine) | V iş_birliği=cooperate yapmalıyız=cooperate+PART+should+we .
      also: V O2 V2 L2
      not: suçlamak > suçluyoruz / suçlamaya / suçlamaktan @verb-form-before(yerine,INFINITIVE)
    action-left-out.4:
      say: O bu=this filmi=movie | O2 alt_yazıları=subtitle+PLURAL | V2 okumadan=read+without@without-doing-with(-madan) | V anlayabiliyor=understand+can musun=QUESTION+you ?
      also: (O O2-V2 V)
    action-left-out.5:
      say: O piyanolarını=piano+their | V2 satmak=sell | L2 yerine=instead-of@instead-with(yerine) | R [ bir=INDEFINITE ] okula=school+to | V bağışladılar=donate+they .
      also:
        - V2 L2 (O R) V
        - O R V V2 L2
    preferring-an-action.1:
      say: O2 kalabalık=crowded [ bir=INDEFINITE ] otobüse=bus+to | V2 binmektense=take-transport+than+CONVERB@preference-with(-mektense) | O yürümeyi=walk+VERBAL_NOUN | V tercih=prefer ederim=prefer+PART+i .
      also:
        - O V O2 V2
        - O , O2 V2 V
      not: yürümeyi > yürümek / yürümeye / yürümekte @verb-takes-case(tercih_etmek,ACCUSATIVE)
    preferring-an-action.2:
      say: O soğanları=onion+PLURAL doğramayı=chop+VERBAL_NOUN mı=QUESTION | L@linker-before-verb [ yoksa=or:yoksa ] | Ob patatesleri=potato+PLURAL soymayı=peel+VERBAL_NOUN mı=QUESTION | V tercih=prefer@preference-with(tercih_etmek) edersin=prefer+PART+you ?
      also:
        - O V , L Ob
        - Ob L O V
        - Ob V , L O
    preferring-an-action.3:
      say: S birçok=many çalışan=employee , | P2 evde=home+at | V2 çalışmayı=work+VERBAL_NOUN+ACCUSATIVE | T3 her=every gün=day | V3 işe_gidip_gelmeye=commute+DATIVE>commute+than | V tercih=prefer@preference-with(tercih_etmek) ediyor=prefer+PART .
      clauses: 2=O
      also:
        - S , T3 V3 P2 V2 V
        - P2 V2 T3 V3 (S V)
        - P2 V2 S T3 V3 V
      not: çalışmayı > çalışmak / çalışmaya / çalışıyor @verb-takes-case(tercih_etmek,ACCUSATIVE)
    preferring-an-action.4:
      say: O2 müşterilerimizi=client+PLURAL+our | V2 aldatmaktansa=deceive+than+CONVERB@preference-with(-maktansa) | O3 para=money | V3 kaybetmeyi=lose+VERBAL_NOUN | V tercih=prefer ederiz=prefer+PART+we .
      clauses: 3=O
      also:
        - O3 V3 V O2 V2
        - O3 V3 , O2 V2 V
      not: aldatmaktansa > aldatmak / aldatmakta @preference-with(-maktansa) / aldatmektense @vowel-harmony
    preferring-an-action.5:
      say: S Sara=sara | O2 sorunlardan=problem+PLURAL+from | V2 şikâyet=complain etmektense=complain+PART+than+CONVERB@preference-with(-mektense) | O3 [ onları=they ] | V3 çözmeyi=solve+VERBAL_NOUN | V tercih=prefer eder=prefer+PART .
      clauses: 3=O
      also: O2 V2 (S O3-V3-V)
    story.1:
      say: S Kanada'daki=canada+in saygın=prestigious bir=INDEFINITE hastane=hospital , | R Sara'ya=sara+to | M müdür=director olarak=as | O yüksek_maaşlı=well-paid bir=INDEFINITE iş=job | V teklif=offer ediyor=offer+PART .
    story.2:
      say: S Sara=sara>she | O2 bunu=this | V2 kutlamak=celebrate | L2 yerine=instead-of | O3 tek=only-adj kelime=word | V3 etmeden=say:etmek+without | O terası=terrace | V süpürüyor=sweep .
    story.3:
      say: X açıkçası=frankly | T2 bütün=all gün=day | P2 toplantılarda=meeting+PLURAL+in | V2 oturmaktansa=sit+than+CONVERB | O3 hasta=patient | V3 tedavi=treat-medically etmeyi=treat-medically+PART | V tercih=prefer ederim=prefer+PART+i .
      clauses: 3=O
    story.4:
      say: L o_zaman=then:o_zaman | C2 mutlu=happy | V2 olduğun=be+PARTICIPLE+you | P şehirde=town+in | V kalalım=stay+OPTATIVE+we@suggestion-with(-alım) .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V rahatlıyor=relieved:rahatlamak+be , | S2 Omar=omar da=also>and | O3 pasaportlarını=passport+PLURAL+their | X3 zaten=anyway | V3 kaybettiğini=lose+that-clause+he | V2 itiraf=confess ediyor=confess+PART .
      clauses: 2=main 3=O2
  questions:
    - Sara işi neden istemiyor? | Hasta tedavi etmeyi tercih ediyor. | Maaşı düşük. | Kanada fazla soğuk.
    - Omar neyi itiraf ediyor? | Pasaportları kaybettiğini. | Biletleri aldığını. | Uçmaktan korktuğunu.

in-a-meeting:
  title: Toplantıda
  patterns:
    said-or-believed:
      name: Söylenenler ve sanılanlar
      shape:
        - S+in V+diği söyleniyor
        - S+in V+mesi bekleniyor
      notes: hearsay-with(söyleniyor) subject-as-owner content-before-verb
      forms:
        - olduğunu söylüyorlar → olduğu söyleniyor
        - artmasını bekliyorlar → artması bekleniyor
    recommending-and-insisting:
      name: Tavsiye ve ısrar
      shape:
        - S+in V+mesini tavsiye ederim
        - S+in V+mesinde ısrar ediyor
      notes: demand-takes-form(VERBAL\_NOUN) subject-as-owner content-before-verb
      forms:
        - siz → almanızı
        - biz → ertelememizi
        - o → olmasını, olmasında
  sentences:
    said-or-believed.1:
      say: S2 yeni=new müdürün=director+GENITIVE | C2 çok=very talepkâr=demanding | V2 olduğu=be+that-clause | V söyleniyor=say+PASSIVE@hearsay-with(söyleniyor) .
      clauses: 2=S
      not: olduğu > olduğunu / olduğuna @subject-case(NOMINATIVE) / olmak @subject-as-owner
    said-or-believed.2:
      say: S2 kârımızın=profit+our+GENITIVE | T2 gelecek=next yıl=year | M2 önemli_ölçüde=significantly | V2 artması=rise+VERBAL_NOUN | V bekleniyor=expect+PASSIVE@hearsay-with(bekleniyor) .
      clauses: 2=S
      also:
        - T2 S2 M2 V2 V
        - S2 M2 V2 V T2
      not: artması > artmasını @subject-case(NOMINATIVE) / artmak / artacak @subject-as-owner
    said-or-believed.3:
      say: O2 yangına=fire-blaze+to | S2 arızalı=faulty bir=INDEFINITE kablonun=cable+GENITIVE | V2 yol_açtığı=cause+that-clause | V düşünülüyor=think+PASSIVE>believe@hearsay-with(düşünülüyor) .
      clauses: 2=S
      also: S2 O2 V2 V
    said-or-believed.4:
      say: S2 iki=two şirketin=corporation+GENITIVE | O2 birleşmeyi=merger | V2 planladığı=plan-verb+that-clause | V bildiriliyor=report-verb+PASSIVE@hearsay-with(bildiriliyor) .
      clauses: 2=S
    said-or-believed.5:
      say: S2 projenin=project+GENITIVE | T2 on=ten>decade yıl=year>decade | V2 süreceği=take-time+FUTURE+that-clause | V tahmin=estimate ediliyor=estimate+PART+PASSIVE@hearsay-with(tahmin_ediliyor) .
      clauses: 2=S
      not: süreceği > süreceğini @subject-case(NOMINATIVE) / sürecek / sürmek @subject-as-owner
    recommending-and-insisting.1:
      say: O2 verilerinizin=data+your+of yedeğini=backup+its | V2 almanızı=take+VERBAL_NOUN+you>make+you@demand-takes-form(VERBAL\_NOUN) | V tavsiye=recommend ederim=recommend+PART+i .
      clauses: 2=O
      also: V O2 V2
      not: almanızı > aldığınızı / alıyorsunuz @demand-takes-form(VERBAL\_NOUN) / almanız @verb-takes-case(tavsiye_etmek,ACCUSATIVE)
    recommending-and-insisting.2:
      say: S Bayan_Novak=ms-novak | S2 her=every çalışanın=employee+GENITIVE | C2 dakik=punctual | V2 olmasında=be+VERBAL_NOUN+LOCATIVE@demand-takes-form(VERBAL\_NOUN) | V ısrar=insist ediyor=insist+PART .
      clauses: 2=O
      also: S2 C2 V2 (S V)
      not: olmasında > olmasından / olması @verb-takes-case(ısrar_etmek,LOCATIVE) / olur @demand-takes-form(VERBAL\_NOUN)
    recommending-and-insisting.3:
      say: O2 reklam=advertising kampanyasını=campaign | T2 ilkbahara=spring+to [ kadar=until ] | V2 ertelememizi=postpone+VERBAL_NOUN+we@demand-takes-form(VERBAL\_NOUN) | V öneriyorum=suggest+i .
      clauses: 2=O
      also: T2 O2 V2 V
    recommending-and-insisting.4:
      say: S işçiler=worker+PLURAL | R şirketten=company+from | O2 ücretlerini=wage+PLURAL+their | V2 artırmasını=raise+VERBAL_NOUN@demand-takes-form(VERBAL\_NOUN) | V talep=demand etti=demand+PART .
      clauses: 2=O
      also:
        - (S R O2-V2) V
        - S O2 V2 V R
      not: artırmasını > artırdığını @demand-takes-form(VERBAL\_NOUN) / artmasını @transitive-pair(artmak,artırmak) / artırmasına @verb-takes-case(talep_etmek,ACCUSATIVE)
    recommending-and-insisting.5:
      say: O2 başka=other [ bir=INDEFINITE ] tedarikçi=supplier | V2 aramamı=look-for+VERBAL_NOUN+i@demand-takes-form(VERBAL\_NOUN) | V tavsiye=recommend eder=recommend+PART misiniz=QUESTION+you ?
      clauses: 2=O
      also:
        - V O2 V2
        - bir başka tedarikçi aramamı tavsiye eder misiniz?
    story.1:
      say: S2 zengin=wealthy bir=INDEFINITE bankacı=banker olan=be+PARTICIPLE yeni=new müşterinin=client+GENITIVE | O2 beklemekten=wait+from | V2 nefret=hate ettiği=hate+PART | V söyleniyor=say+PASSIVE .
      clauses: 2=S
    story.2:
      say: T2 yarın=tomorrow | T2b saat=oclock tam=precisely dokuzda=nine+at | P2 burada=here | V2 olmanızda=be+VERBAL_NOUN+you | V ısrar=insist ediyorum=insist+PART+i .
      clauses: 2=O
    story.3:
      say: S Mia=mia | T yirmi=twenty dakika=minute geç=late-adv | V geliyor=come>arrive | L2 ve=and | P2 boş=empty bir=INDEFINITE toplantı_odasına=conference-room+to | M2 tedirgince=nervously | V2 giriyor=enter .
      clauses: 2=main
    story.4:
      say: O müşteriyi=client | M benim=i yüzümden=because-of mi=QUESTION | V kaybettik=lose+we ?
    story.5:
      say: S kendisi=he:kendisi | T saat=oclock onda=ten+at | V bekleniyor=expect+PASSIVE | L2 ama=but | O3 sizi=you:siz | M3 iyi=well | V3 tanıdığım=know:tanımak+i | L3 için=for>because | O2 dokuz=nine | V2 dedim=say:demek+i .
      clauses: 2=main 3=under-2
  questions:
    - Mia ne kadar geç kalıyor? | Yirmi dakika. | Beş dakika. | Bir saat.
    - Müşteri neden orada değil? | Toplantı daha geç başlıyor. | Çoktan gitmiş. | Trenini kaçırmış.

two-sides:
  title: İki taraf
  patterns:
    contrasting-facts:
      name: İki olguyu karşılaştırma
      shape:
        - S V , S ise V
        - S V+rken S V
      notes: whereas-with(ise) whereas-with(-ken)
    despite-obstacles:
      name: Engele rağmen geçerli olanlar
      shape:
        - M+e rağmen S V
        - V+se bile S V
      notes: despite-with(rağmen) postposition-takes-case(rağmen,DATIVE) even-if-with(-se_bile)
      forms:
        - yağmur → yağmura rağmen
        - görünmek → görünse bile
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | C iyimser=optimist+be , | S2 eşi=wife+his | L2 ise=whereas@whereas-with(ise) | C2 kötümser=pessimist+be .
      clauses: 2=main
      also: S2 C2 , S L2 C
      not: ise > karşın @word-for-this-sense(ise,karşın) / rağmen @word-for-this-sense(ise,rağmen) / isen @word-never-changes(ise)
    contrasting-facts.2:
      say: S ben=i | O çağdaş=contemporary mimariyi=architecture | V severim=like+i , | S2 ağabeyim=older-brother+my | L2 ise=whereas@whereas-with(ise) | O2 Orta_Çağ=medieval kalelerini=castle+PLURAL | V2 tercih=prefer eder=prefer+PART .
      clauses: 2=main
      also:
        - S2 O2 V2 , S L2 O V
        - çağdaş mimariyi severim, ağabeyim ise Orta Çağ kalelerini tercih eder.
    contrasting-facts.3:
      say: S2 kentsel=urban nüfus=population | V2 artarken=rise+while>grow+whereas@whereas-with(-ken) | S kırsal=rural nüfus=population | V azalıyor=diminish>shrink .
      also:
        - S V S2 V2
        - S , S2 V2 V
      not: artarken > artarkan @word-never-changes(-ken) / artken / artmakken @verb-form-before(-ken,HABITUAL)
    contrasting-facts.4:
      say: E senin=your>you | S sabit=fixed [ bir=INDEFINITE ] maaşın=salary+your | V var=exist>have , | S2 benim=my gelirim=income+my | L2 ise=whereas@whereas-with(ise) | T2 her=every ay=month | V2 değişiyor=change-intransitive .
      clauses: 2=main
      also:
        - S2 T2 V2 , E L2 S V
        - senin sabit bir maaşın var, benim ise gelirim her ay değişiyor.
        - sabit bir maaşın var, benim gelirim ise her ay değişiyor.
        - senin maaşın sabit, benim gelirim ise her ay değişiyor.
    contrasting-facts.5:
      say: S baykuşlar=owl+PLURAL | T genellikle=usually | Tb gece=night | V avlanır=hunt , | S2 kartallar=eagle+PLURAL | L2 ise=whereas@whereas-with(ise) | T2 gündüz=daytime | V2 [ avlanır=hunt ] .
      clauses: 2=main
      also:
        - T S Tb V , S2 L2 T2 V2
        - (S T) Tb , S2 L2 T2 V
        - S2 T2 V2 , S L2 T Tb V
      not: ise > rağmen @word-for-this-sense(ise,rağmen) / iken @word-for-this-sense(ise,iken) / isa @word-never-changes(ise)
    despite-obstacles.1:
      say: M şiddetli=heavy-intense yağmura=rain+DATIVE rağmen=despite@despite-with(rağmen) | O ilk=first maratonunu=marathon+her | V bitirdi=finish+she .
      also:
        - O (M V)
        - M V O
      not: yağmura > yağmur / yağmurdan / yağmuru @postposition-takes-case(rağmen,DATIVE)
    despite-obstacles.2:
      say: O2 romanımı=novel+my | S2 kimse=nobody | V2 yayımlamasa=publish+not+CONDITIONAL | L2 bile=even>even-if@even-if-with(-sa_bile) | V yazmaya=write | Vb devam=continue edeceğim=continue+PART+FUTURE+i .
      also:
        - S2 O2 V2 L2 V Vb
        - V Vb (S2 O2) V2 L2
      not: yayımlamasa > yayımlasa @negative-concord(kimse) / yayımlamamak / yayımlamayan @verb-form-before(bile,CONDITIONAL)
    despite-obstacles.3:
      say: M mütevazı=modest-small emekli_maaşına=pension+his+DATIVE rağmen=despite@despite-with(rağmen) | O komşularına=neighbor+PLURAL+his+to | T her_zaman=always | Mb cömertçe=generously | V yardım=help eder=help+PART+he .
      also:
        - M (O T) Mb V
        - M T Mb O V
        - O M T Mb V
        - (O T) Mb V M
        - (M O T) Mb V
        - M T Mb V O
    despite-obstacles.4:
      say: C2 saçma=absurd | V2 görünseler=seem+CONDITIONAL+they | L2 bile=even>even-if@even-if-with(-se_bile) | O kurallara=rule+PLURAL+to | V uymak=obey | Vb zorundasınız=must+you-plural .
      also:
        - O (C2-V2-L2 V-Vb)
        - saçma bile görünseler kurallara uymak zorundasınız.
        - kurallara saçma bile görünseler uymak zorundasınız.
    despite-obstacles.5:
      say: M@manner-first birkaç=several aksiliğe=setback+DATIVE rağmen=despite@despite-with(rağmen) | S [ biz=we ] | Mb sonuç=outcome konusunda=about:konusunda | T hâlâ=still | C iyimseriz=optimistic+be+we .
      also:
        - (S M) (Mb T) C
        - S (M Mb T) C
        - S (Mb T) C M
      not: aksiliğe rağmen > aksilik rağmen / aksilikten rağmen @postposition-takes-case(rağmen,DATIVE) / rağmen aksiliğe @word-after-noun(rağmen)
    story.1:
      say: S Nina=nina | O yıldızları=star+PLURAL | V izlemek=watch | Vb istiyor=want , | S2 Leo=leo | L2 ise=whereas | P2 şöminenin=fireplace+of yanında=next-to | V2 kalmak=stay | V2b istiyor=want .
      clauses: 2=main
    story.2:
      say: M2 yalnız=alone | V2 gitmek=go | V2b zorunda=must kalsam=stay+CONDITIONAL+i>must | L2 bile=even>even-if | P tepeye=hill+to | V çıkacağım=go:çıkmak+up+FUTURE+i .
    story.3:
      say: M buz_gibi=icy rüzgâra=wind rağmen=despite | S Leo=leo | O onun=her teleskobunu=telescope+her | V taşıyor=carry | L2 ve=and | T2 durmadan=constantly | V2 söyleniyor=grumble .
      clauses: 2=main
    story.4:
      say: P tepede=top+at | M teleskoptan=telescope+through | V bakıyor=look+he | L2 ve=and | M2 hayretten=amazement+from | V2 nefesi_kesiliyor=gasp .
      clauses: 2=main
    story.5:
      say: T iki=two saat=hour sonra=later | S Nina=nina | P eve=home+to | V gitmek=go için=for | Vb can_atıyor=want:can_atmak>want+desperately , | S2 Leo=leo | L2 ise=whereas | O2 ayrılmayı=leave | V2 reddediyor=refuse .
      clauses: 2=main
  questions:
    - Leo tepeye çıkarken ne yapıyor? | Teleskobu taşıyor. | Şarkı söylüyor. | Fotoğraf çekiyor.
    - Sonunda kim eve gitmek istiyor? | Nina. | Leo. | İkisi de.
