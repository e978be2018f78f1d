people-and-things:
  title: İnsanlar ve nesneler
  patterns:
    one-who-does:
      name: Birini ya da bir şeyi yaptığı işle tanımlama
      shape:
        - … V+en S
        - … V+en bir O
      notes: relative-by-verb-form(-en) relative-before-noun
      forms:
        - gitmek → adaya giden vapur
        - oturmak → üst katta oturan kadın
        - havlamak → havlayan köpek
    thing-acted-on:
      name: Bir şeyi ona yapılan işle tanımlama
      shape:
        - S+in V+diği …
        - V+diğim …
      notes: relative-by-verb-form(-diği) subject-as-owner relative-before-noun
      forms:
        - ben → aldığım
        - sen → aldığın
        - o → aldığı
        - biz → aldığımız
        - siz → aldığınız
        - onlar → aldıkları
  sentences:
    one-who-does.1:
      say: O2 eski=old motosikletleri=motorcycle+PLURAL | V2 tamir=repair eden=repair+PART+PARTICIPLE@relative-by-verb-form(-en) | O bir=INDEFINITE tamirci=mechanic | V tanıyorum=know-person+i .
      clauses: 2=in-O
      also:
        - O V , O2 V2
        - eski motosikletleri tamir eden tamirci tanıyorum.
      not: eden > edan @vowel-harmony / eten @stem-changes(etmek) / etmek @relative-by-verb-form(-en)
    one-who-does.2:
      say: P2 üst_katta=upstairs | V2 oturan=live:oturmak+PARTICIPLE@relative-by-verb-form(-an) | S kadın=woman | C [ bir=INDEFINITE ] mimar=architect+be .
      clauses: 2=in-S
      also: C P2 V2 S
      not: oturan kadın > kadın kim oturuyor @relative-before-noun / oturuyor kadın @relative-by-verb-form(-an) / oturen kadın @vowel-harmony
    one-who-does.3:
      say: P2 adaya=island+to | V2 giden=go+PARTICIPLE@relative-by-verb-form(-en) | S vapur=ferry | C bu=this+be mu=QUESTION ?
      clauses: 2=in-S
      also:
        - C P2 V2 S
        - bu, adaya giden vapur mu?
      not: giden > giten @stem-changes(gitmek) / gidan @vowel-harmony / gitmek @relative-by-verb-form(-en)
    one-who-does.4:
      say: O2 iki=two dili=language | M2 akıcı=fluently | V2 konuşan=speak+PARTICIPLE@relative-by-verb-form(-an) | O gönüllülere=volunteer+PLURAL+to | S ihtiyacımız=need+our>need+we | V var=exist>need .
      clauses: 2=in-O
      not: konuşan > konuşanlar / konuşanları @word-never-changes(konuşan) / konuşuyor @relative-by-verb-form(-an)
    one-who-does.5:
      say: E komşularımın=neighbor+PLURAL+my+of | T2 bütün=all gece=night | V2 havlayan=bark+PARTICIPLE@relative-by-verb-form(-an) | S [ bir=INDEFINITE ] yavru_köpeği=puppy+their | V var=exist>have .
      clauses: 2=in-S
      also:
        - T2 V2 S V E
        - E S V , T2 V2
    thing-acted-on.1:
      say: S2 Tom'un=tom+GENITIVE@subject-as-owner | V2 pişirdiği=bake:pişirmek+PARTICIPLE+he@relative-by-verb-form(-diği) | S turta=pie | C [ çok=very ] lezzetli=delicious+be .
      clauses: 2=in-S
      also: C S2 V2 S
      not: Tom'un pişirdiği > Tom pişirdiği / Tom'un pişirdiğim @subject-as-owner / Tom'un pişirdi @relative-by-verb-form(-diği)
    thing-acted-on.2:
      say: V2 gönderdiğiniz=send+PARTICIPLE+you@relative-by-verb-form(-diğiniz) | O belgeyi=document | V açamıyorum=open+can+not+i .
      clauses: 2=in-O
      also: V V2 O
      not: gönderdiğiniz > gönderdiniz @relative-by-verb-form(-diğiniz) / gönderdikiniz @form-of-word(-dik,-diğiniz) / gönderdiğinizi @word-never-changes(gönderdiğiniz)
    thing-acted-on.3:
      say: S Sara=sara , | S2 Omar'ın=omar+GENITIVE@subject-as-owner | R2 [ ona=she+to ] | V2 verdiği=give+PARTICIPLE+he@relative-by-verb-form(-diği) | O kolyeyi=necklace | V takıyor=wear:takmak .
      clauses: 2=in-O
      also:
        - S , (S2 R2) V2 O V
        - S2 R2 V2 O (S V)
      not: verdiği > veren @word-for-this-sense(verdiği,veren) / verdi @relative-by-verb-form(-diği) / verdiğim @subject-as-owner
    thing-acted-on.4:
      say: V2 işe=job+to>hire aldığımız=take+PARTICIPLE+we>hire+we@relative-by-verb-form(-dığımız) | S muhasebeci=accountant | C çok=very güvenilir=reliable+be .
      clauses: 2=in-S
      also: C V2 S
    thing-acted-on.5:
      say: V2 aldığın=buy+PARTICIPLE+you@relative-by-verb-form(-dığın) | S hediyelik_eşyalar=souvenir+PLURAL | P nerede=where+be ?
      clauses: 2=in-S
      also: P V2 S
    story.1:
      say: S Mia=mia | T2 geçen=last-previous kış=winter | V2 ördüğü=knit+PARTICIPLE+she | O eldivenleri=glove+PLURAL | V bulamıyor=find+can+not .
      clauses: 2=in-O
    story.2:
      say: O2 her_şeyi=everything | V2 fark=notice eden=notice+PART+PARTICIPLE | R komşusu=neighbor+her Bay_Silva'ya=mr-silva+to | V soruyor=ask+she .
      clauses: 2=in-R
    story.3:
      say: O2 yumuşak=soft , sıcak=warm şeyler=thing+PLURAL | V2 çalan=steal+PARTICIPLE | O bir=INDEFINITE hırsız=thief | V tanıyorum=know-person+i .
      clauses: 2=in-O
    story.4:
      say: P@place-first onun=his bodrumunda=basement+his+in | S üç=three minicik=tiny yavru_kedi=kitten | Pb eldivenlerin=glove+PLURAL+of üstünde=on | V uyuyor=sleep .
    story.5:
      say: S Mia=mia | O annelerini=mother+their | V affediyor=forgive | L2 ve=and | R2 ona=she+to | O2 bir=INDEFINITE de=also atkı=scarf | V2 getiriyor=bring .
      clauses: 2=main
  questions:
    - Eldivenler nerede? | Bodrumda. | Bahçede. | Yatağın altında.
    - Mia anne kediye ne getiriyor? | Bir atkı. | Biraz süt. | Bir yastık.

arrangements:
  title: Plan yaparken
  patterns:
    real-condition:
      name: Bir koşula bağlı olanları söyleme
      shape: S V+rse S V
      notes: condition-with(-se) clause-before-main
      forms:
        - yağar → yağarsa
        - alır → alırsam, alırsan, alırsa
        - olmaz → olmazsa
    exception-or-requirement:
      name: Tek istisnayı ya da şartı belirtme
      shape:
        - V+medikçe S V
        - V+diği sürece S V
      notes: unless-with(-medikçe) as-long-as-with(-diği_sürece) clause-before-main
      forms:
        - olmak → olmadıkça
        - kullanmak → kullandığın sürece
  sentences:
    real-condition.1:
      say: L2 [ eğer=if ] | T2 yarın=tomorrow | S2 yağmur=rain>rain-verb | V2 yağarsa=rain-verb+if@condition-with(-sa) | O pikniği=picnic | V iptal=cancel ederiz=cancel+PART+we .
      also:
        - ((L2 T2)-S2-V2 O V)
        - L2 S2 V2 (T2 O) V
        - L2 S2 T2 V2 O V
        - T2 S2 V2 L2 O V
      not: yağarsa > yağarse @vowel-harmony / yağar @condition-with(-sa) / yağarsak @verb-agrees
    real-condition.2:
      say: T2 bugün=today | V2 kaydolursanız=register+if+you@condition-with(-sa) | O indirim=discount | V alırsınız=get+you .
      also: O V T2 V2
      not: kaydolursanız > kaydolursunuzsa @word-before-word(-sa,-nız) / kaydolurseniz @vowel-harmony / kaydolmak @condition-with(-sa)
    real-condition.3:
      say: S2 ağrı=pain | V2 kötüleşirse=bad+become+if@condition-with(-se) | T hemen=immediately | O [ beni=i ] | V arayın=call+IMPERATIVE .
      also:
        - (S2-V2 T O) V
        - (T O) V S2 V2
        - S2 V2 T V O
        - S2 V2 O V T
      not: kötüleşirse > kötüleşirsa @vowel-harmony / kötüleşirseniz @verb-agrees / kötüleşseydi @word-for-this-sense(-irse,-seydi)
    real-condition.4:
      say: S Leo=leo | O2 vizesini=visa+his | V2 alırsa=get+if+he@condition-with(-sa) | P Hindistan'a=india+to | V uçacak=fly+FUTURE .
      also:
        - O2 V2 S P V
        - S P V O2 V2
        - O2 V2 P V S
        - O2 S V2 P V
        - S P O2 V2 V
    real-condition.5:
      say: S2 sandaletler=sandal+PLURAL | V2 uymazsa=fit+not+if@condition-with(-sa) | O para_iadesi=refund | V alabilir=get+can miyim=QUESTION+i ?
      also: O V S2 V2
    exception-or-requirement.1:
      say: C2 acil=urgent | V2 olmadıkça=be+unless@unless-with(-madıkça) | O [ seni=you ] | V aramayacağım=call+not+FUTURE+i .
      also: (C2-V2 O V)
      not: olmadıkça > olmadıkca @form-by-previous-sound(-ça) / olmedikçe @vowel-harmony / olmadığı @unless-with(-madıkça)
    exception-or-requirement.2:
      say: M2 dikkatli=carefully | V2 kullandığın=drive:kullanmak+PARTICIPLE+you | L2 sürece=as-long-as@as-long-as-with(sürece) | O kamyonetimi=van+my | V [ ödünç=borrow ] alabilirsin=borrow+PART+may-allowed+you .
      also:
        - O (M2-V2-L2 V)
        - M2 V2 L2 V O
      not: kullandığın sürece > kullanıyorsun sürece / kullanmak sürece @verb-form-before(sürece,PARTICIPLE) / sürece kullandığın @linker-last
    exception-or-requirement.3:
      say: S2 rezervasyonumuz=reservation+our | V2 olmadıkça=be+unless>have+unless@unless-with(-madıkça) | O masa=table | V bulamayız=find+can+not+we>get+not+we .
      also: O V S2 V2
    exception-or-requirement.4:
      say: C2 temiz=clean | V2 olduğu=be+PARTICIPLE+it | L2 sürece=as-long-as@as-long-as-with(sürece) | S herhangi_bir=any hostel=hostel | V olur=be>be+fine-acceptable .
      also: S (C2-V2-L2 V)
      not: olduğu sürece > sürece @word-needed(olduğu) / olmak sürece / oluyor sürece @verb-form-before(sürece,PARTICIPLE)
    exception-or-requirement.5:
      say: S2 fırtına=storm | V2 çıkmadıkça=arise:çıkmak+unless>exist+unless@unless-with(-madıkça) | S orkestra=orchestra | P açık_havada=outdoors | V çalacak=play-music+FUTURE .
      also:
        - S (S2-V2 P-V)
        - S2 V2 P (S V)
    story.1:
      say: T2 cumartesi=saturday | V2 çocuğa=child+to>babysit bakarsan=look+if+you>babysit+if+you | R sana=you+to | O akşam_yemeği=dinner | V pişiririm=cook+i .
    story.2:
      say: S Nina=nina | V tereddüt=hesitate ediyor=hesitate+PART | L2 çünkü=because | O2 onun=his berbat=horrible lahana=cabbage çorbasını=soup+his | T2 hâlâ=still | V2 hatırlıyor=remember+she .
    story.3:
      say: S2 sen=you | V2 yardım=help etmezsen=help+PART+not+if>help+unless | S Sara'yla=sara+and ben=i | O caz=jazz konserini=concert | V kaçıracağız=miss-event+FUTURE .
    story.4:
      say: V3 yemek_yapmayacağına=cook:yemek_yapmak+not+FUTURE | V2 söz=promise verdiğin=promise+PART+you | L2 sürece=as-long-as | V gelirim=come+i !
      clauses: 3=O2
    story.5:
      say: T cumartesi=saturday günü=day>on | S Omar=omar | O pizza=pizza | V sipariş=order ediyor=order+PART , | S2 kızı=daughter+his da=also>and | R2 Nina'ya=nina+to | M2 içtenlikle=warmly | V2 teşekkür=thank ediyor=thank+PART .
      clauses: 2=main
  questions:
    - Omar ile Sara nereye gitmek istiyor? | Konsere. | Düğüne. | Restorana.
    - Omar neye söz vermek zorunda? | Yemek yapmayacağına. | Geç kalmayacağına. | Şarkı söylemeyeceğine.

what-happened:
  title: Ne oldu?
  patterns:
    background-and-event:
      name: Bir olay sırasında süren işi anlatma
      shape:
        - V+diğinde S V+iyordu
        - V+rken S V+di
      notes: background-and-event(-iyordu,-diğinde) when-with(-ken) clause-before-main
      forms:
        - ütülemek → ütülüyordum
        - çalmak → çaldığında
        - oynamak → oynarken
    before-after-doing:
      name: Bir eylemi başka bir eylemin öncesine ya da sonrasına koyma
      shape:
        - V+meden önce S V
        - V+dikten sonra S V
      notes: before-with(-meden_önce) after-with(-dikten_sonra) clause-before-main
      forms:
        - dokunmak → dokunmadan önce
        - erimek → eridikten sonra
  sentences:
    background-and-event.1:
      say: S2 telefon=phone | V2 çaldığında=ring-verb+when-link | O gömlek=shirt | V ütülüyordum=iron-verb+IMPERFECT+i@background-and-event(ütülüyordum,çaldığında) .
      also: O V S2 V2
      not: ütülüyordum > ütülüyorumdu @word-before-word(-du,-m) / ütülüyordim @vowel-harmony / ütülediyorum @word-before-word(-yor,-du)
    background-and-event.2:
      say: S Nina=nina | O2 tenis=tennis | V2 oynarken=play+while@background-and-event(oynarken,incitti) | O bileğini=wrist+her | V incitti=hurt-injure .
      also:
        - (S O2-V2 O) V
        - S O V O2 V2
        - O2 V2 O V S
      not: oynarken > oynarkan @word-never-changes(-ken) / oynadıken / oynamakken @verb-form-before(-ken,HABITUAL)
    background-and-event.3:
      say: S2 motor=engine | V2 durduğunda=stop+when-link | P köprüden=bridge+from | V geçiyorduk=cross+IMPERFECT+we@background-and-event(geçiyorduk,durduğunda) .
      also: P V S2 V2
      not: geçiyorduk > geçiyorduz @verb-agrees / geçiyordik @vowel-harmony / geçtiyoruz @word-before-word(-yor,-du)
    background-and-event.4:
      say: S2 herkes=everyone | V2 uyurken=sleep+while@background-and-event(uyurken,girdi) | P eve=house+to | S [ bir=INDEFINITE ] hırsız=burglar | V girdi=enter .
      also:
        - (S2-V2 P S) V
        - (P S) V S2 V2
        - S2 V2 S V P
      not: uyurken > uyurkan @word-never-changes(-ken) / uyuduken / uyuken @verb-form-before(-ken,HABITUAL)
    background-and-event.5:
      say: O2 patlamayı=explosion | V2 duyduğunuzda=hear+when-link+you | O ne=what | V yapıyordunuz=do+IMPERFECT+you@background-and-event(yapıyordunuz,duyduğunuzda) ?
      also: O V O2 V2
    before-after-doing.1:
      say: O2 yaraya=wound+to | V2 dokunmadan=touch+CONVERB | L2 önce=before@before-with(-madan_önce) | O ellerini=hand+PLURAL+your | V yıka=wash+IMPERATIVE .
      also:
        - (O2-V2-L2 O V)
        - yaraya dokunmadan ellerini yıka.
      not: dokunmadan > dokunduktan / dokunmak @fixed-pair(-madan,önce) / dokunmeden @vowel-harmony
    before-after-doing.2:
      say: S Mia=mia | O2 valizini=suitcase+her | V2 boşalttıktan=unpack+CONVERB | L2 sonra=after@after-with(-dıktan_sonra) | O kısa=short bir=INDEFINITE şekerleme=nap | V yaptı=make>take .
      also:
        - O2 V2 L2 S O V
        - S O V O2 V2 L2
        - O2 V2 L2 O V S
      not: boşalttıktan > boşaltmadan / boşalttı @fixed-pair(-dıktan,sonra) / boşalttıkdan @form-by-previous-sound(-tan)
    before-after-doing.3:
      say: P2 balığa=fish+to>fish-verb | V2 gitmeden=go+CONVERB | L2 önce=before@before-with(-meden_önce) | T her_zaman=always | O hava_tahminine=forecast+to | V bakarım=look+HABITUAL+i>check+i .
      also:
        - (P2-V2-L2 T O) V
        - (T O) V P2 V2 L2
        - balığa gitmeden her zaman hava tahminine bakarım.
        - P2 V2 L2 O V T
    before-after-doing.4:
      say: S2 tereyağı=butter | V2 eridikten=melt+CONVERB | L2 sonra=after@after-with(-dikten_sonra) | O diğer=other:diğer malzemeleri=ingredient+PLURAL | V ekle=add+IMPERATIVE .
      also:
        - O (S2-V2-L2 V)
        - S2 V2 L2 V O
      not: eridikten > erimeden / erimek @fixed-pair(-dikten,sonra) / eridiktan @vowel-harmony
    before-after-doing.5:
      say: V2 imzalamadan=sign+CONVERB | L2 önce=before@before-with(-madan_önce) | O anlaşmayı=agreement | V görüştüler=discuss+they .
      also:
        - O (V2-L2 V)
        - V2 L2 V O
      notes: left-unsaid
    story.1:
      say: S Leo=leo | P2 havalimanında=airport+at | M2 Mia'yla=mia+with | V2 beklerken=wait+while | O bir=INDEFINITE sorun=problem | V fark=notice etti=notice+PART .
    story.2:
      say: P2 evden=home+from | V2 çıkmadan=leave:çıkmak+CONVERB | L2 önce=before | O pasaportumu=passport+my | P güvenli=safe bir=INDEFINITE yere=place+to | V koydum=put+i | L3 ama=but | P3@fragment-alone nereye=where-to>where ?
      clauses: 3=main
    story.3:
      say: S Mia=mia | O2 onun=his bütün=all bagajını=luggage+his | V2 aradıktan=search-through:aramak+CONVERB | L2 sonra=after | V iç=sigh çekti=sigh+PART | L3 ve=and | V3 oturdu=sit-down .
      clauses: 3=main
    story.4:
      say: S2 Leo=leo | O2 taksi=taxi | V2 çağırırken=call:çağırmak+while | S Mia=mia>she | M birden=suddenly | V kıkırdadı=giggle .
    story.5:
      say: P öbür=other:öbür elinde=hand+your+in | O ne=what | V tutuyorsun=hold+you ?
  questions:
    - Pasaport neredeydi? | Leo'nun elinde. | Leo'nun bagajında. | Leo'nun evinde.
    - Mia kıkırdadığında Leo ne yapıyordu? | Taksi çağırıyordu. | Bilet alıyordu. | Valiz açıyordu.

goals:
  title: Hedefler
  patterns:
    own-purpose:
      name: Bir işin amacını söyleme
      shape: S V+mek için O V
      notes: purpose-with(-mek_için) shared-subject clause-before-main
      forms: açmak → açmak için
    purpose-for-others:
      name: Başkası için bir şey yapma
      shape:
        - S V+sin diye S V
        - S+in V+mesi için S V
      notes: purpose-for-other-with(diye) purpose-for-other-with(-mesi_için)
      forms:
        - uyumak → uyusun diye
        - duymak → duymasın diye
        - çevirmek → çevirmem için
        - düşmek → düşmemeniz için
  sentences:
    own-purpose.1:
      say: S Tom=tom | O2 [ bir=INDEFINITE ] restoran=restaurant | V2 açmak=open+INFINITIVE | L2 için=so-that@purpose-with(için) | O para=money | V biriktiriyor=save-money .
      also:
        - O2 V2 L2 (S O-V)
        - S O V O2 V2 L2
      not: açmak için > için açmak @linker-last / açıyor için / açmaya için @verb-form-before(için,INFINITIVE)
    own-purpose.2:
      say: O2 stresi=stress | V2 azaltmak=reduce+INFINITIVE | L2 için=so-that@purpose-with(için) | O yoga=yoga | V yapıyorum=do+i .
      also: O V O2 V2 L2
      not: azaltmak > azalmak @transitive-pair(azalmak,azaltmak) / azaltıyorum / azaltmayı @verb-form-before(için,INFINITIVE)
    own-purpose.3:
      say: S Nina=nina | O2 burs=scholarship | V2 almak=get+INFINITIVE | L2 için=so-that@purpose-with(için) | M sıkı=hard-adv | V çalışıyor=study:çalışmak .
      also:
        - O2 V2 L2 (S M-V)
        - S M V O2 V2 L2
    own-purpose.4:
      say: O2 gün_doğumunu=sunrise | V2 izlemek=watch+INFINITIVE | L2 için=so-that@purpose-with(için) | P tepeye=hill+to | V tırmandık=climb+we .
      also:
        - P (O2-V2-L2 V)
        - O2 V2 L2 V P
      not: izlemek > izledik / izlemeyi @verb-form-before(için,INFINITIVE) / izlemak @vowel-harmony
    own-purpose.5:
      say: O2 ödemeyi=payment | V2 onaylamak=confirm+INFINITIVE | L2 için=so-that@purpose-with(için) | O yeşil=green düğmeye=button+to@verb-takes-case(basmak,DATIVE) | V basın=press+IMPERATIVE .
      also: O (O2-V2-L2 V)
    purpose-for-others.1:
      say: O2 her_şeyi=everything | V2 çevirebilmem=translate+can+VERBAL_NOUN+i | L2 için=so-that@purpose-for-other-with(için) | M yavaş=slowly | V konuşun=speak+IMPERATIVE .
      also: M V O2 V2 L2
      not: çevirebilmem > çevirebilirim / çevirebiliyorum / çevirebilmemi @verb-form-before(için,VERBAL\_NOUN)
    purpose-for-others.2:
      say: S Omar=omar , | S2 Sara=sara | V2 uyuyabilsin=sleep+can+OPTATIVE | L2 diye=so-that:diye@purpose-for-other-with(diye) | O perdeleri=curtain+PLURAL | V kapattı=close .
      also:
        - (S S2-V2-L2 O) V
        - S O V S2 V2 L2
        - S2 V2 L2 O V S
      not: uyuyabilsin > uyuyabilmek / uyuyabilmesi @fixed-pair(-sin,diye) / uyuyabilsın @vowel-harmony
    purpose-for-others.3:
      say: V2 düşmemeniz=fall+not+VERBAL_NOUN+you | L2 için=so-that@purpose-for-other-with(için) | O merdiveni=ladder | V tutacağım=hold+FUTURE+i .
      also:
        - O (V2-L2 V)
        - V2 L2 V O
    purpose-for-others.4:
      say: S2 çocuklar=child+PLURAL | O2 [ bizi=we ] | V2 duymasın=hear+not+OPTATIVE | L2 diye=so-that:diye@purpose-for-other-with(diye) | V fısıldıyoruz=whisper+we .
      also:
        - (S2 O2) V2 L2 V
        - V (S2 O2) V2 L2
      not: duymasın diye > duymasın için / duymamak diye @fixed-pair(-sın,diye) / diye duymasın @linker-last
    purpose-for-others.5:
      say: S2 herkesin=everyone+GENITIVE@subject-as-owner | V2 anlayabilmesi=understand+can+VERBAL_NOUN | L2 için=so-that@purpose-for-other-with(için) | O [ bir=INDEFINITE ] şema=diagram | V çizdi=draw+she .
      also: O V S2 V2 L2
      not: anlayabilmesi > anlayabilmek / anlayabilir / anlayabilmem @subject-as-owner
    story.1:
      say: S Tom=tom | R2 yeni=new restoranına=restaurant+his+to | O2 ekipman=equipment | V2 almak=buy | L2 için=so-that | O kamyonetini=van+his | V satıyor=sell .
    story.2:
      say: T ilk=first akşam=evening | P mahallede=neighborhood+in | S elektrik=electricity | V yok=exist+not .
    story.3:
      say: S Bay_Silva=mr-silva , | S2 Tom=tom | V2 yemek=food:yemek>cook pişirebilsin=cook+can | L2 diye=so-that:diye | O mum=candle | V getiriyor=bring .
    story.4:
      say: S sokaktaki=street+in tek=only-adj aydınlık=bright pencere=window | T kısa_sürede=soon:kısa_sürede | O meraklı=curious bir=INDEFINITE kalabalığı=crowd | V kendine=self+to>attract çekiyor=attract .
    story.5:
      say: T ertesi=next:ertesi akşam=evening | S Tom=tom | O ışıkları=light-lamp+PLURAL | X@focus-before-verb kendisi=self | V kapatıyor=turn-off .
  questions:
    - Tom neyini satıyor? | Kamyonetini. | Ocağını. | Dairesini.
    - İnsanları restorana ne çekiyor? | Penceredeki ışık. | Yemeklerin kokusu. | Düşük fiyatlar.

passing-it-on:
  title: Söz aktarma
  patterns:
    reporting-statements:
      name: Birinin söylediğini aktarma
      shape:
        - S … V+diğini söyledi
        - S … V+eceğini söyledi
      notes: that-clause-with(-diğini) future-with(-eceğini) subject-as-owner
      forms:
        - bitkinim → bitkin olduğunu söyledi
        - acı değil → acı olmadığını söyledi
        - gecikecek → gecikeceğini söyledi
    question-inside:
      name: Soruyu cümlenin içine yerleştirme
      shape:
        - S+in nerede V+diğini V
        - S+in V+ip V+mediğini V
      notes: indirect-question-with(-diğini) indirect-question-with(olup_olmadığını) subject-as-owner
      forms:
        - nerede? → nerede olduğunu
        - ücretsiz mi? → ücretsiz olup olmadığını
        - geldi mi? → gelip gelmediğini
  sentences:
    reporting-statements.1:
      say: S Sara=sara | C2 bitkin=exhausted | V2 olduğunu=be+that-clause+she@that-clause-with(-duğunu) | V söyledi=say .
      clauses: 2=O
      also: C2 V2 (S V)
      not: olduğunu > olduğu @verb-takes-case(söylemek,ACCUSATIVE) / oldu / olmak @that-clause-with(-duğunu)
    reporting-statements.2:
      say: S ev_sahibi=landlord | R [ bana=i+to ] | S2 elektriğin=electricity+GENITIVE@subject-as-owner | O2 kiraya=rent-noun+to | V2 dâhil=include:dâhil_olmak olduğunu=be+that-clause@that-clause-with(-duğunu) | V söyledi=tell .
      clauses: 2=O
      also:
        - (S R S2-O2-V2) V
        - (S R O2-S2-V2) V
        - S (S2 O2) V2 V R
        - R S2 O2 V2 V S
    reporting-statements.3:
      say: S Nina=nina | O2 yer_fıstığına=peanut+to | S2 alerjisi=allergic:alerjisi_olmak+her | V2 olduğunu=be+that-clause@that-clause-with(-duğunu) | V söylüyor=say .
      clauses: 2=O
      also: O2 S2 V2 (S V)
      not: olduğunu > var @that-clause-with(-duğunu) / olduğuna @verb-takes-case(söylemek,ACCUSATIVE) / olduğumu @subject-as-owner
    reporting-statements.4:
      say: R [ bana=i+to ] | S2 sosun=sauce+GENITIVE | C2 acı=spicy | V2 olmadığını=be+not+that-clause@that-clause-with(-dığını) | V söylemiştin=tell+PAST_PERFECT+you !
      clauses: 2=O
      also: S2 C2 V2 (R V)
      not: olmadığını > değildiğini / değil @negation-with(olmadığını) / olmadığı @verb-takes-case(söylemek,ACCUSATIVE)
    reporting-statements.5:
      say: S hava_yolu_şirketi=airline | S2 uçuşun=flight+GENITIVE | V2 gecikeceğini=late:gecikmek+FUTURE+that-clause@that-clause-with(-eceğini) | V duyurdu=announce .
      clauses: 2=O
      also: S2 V2 (S V)
    question-inside.1:
      say: S2 en=most yakın=near-adj eczanenin=pharmacy+GENITIVE | P2 nerede=where | V2 olduğunu=be+PARTICIPLE@indirect-question-with(-duğunu) | V biliyor=know musunuz=QUESTION+you ?
      clauses: 2=O
      also: V S2 P2 V2
      not: olduğunu > olduğu @verb-takes-case(bilmek,ACCUSATIVE) / olmak / oluyor @indirect-question-with(-duğunu)
    question-inside.2:
      say: S Mia=mia | S2 teslimatın=delivery+GENITIVE | C2 ücretsiz=free-of-charge | V2 olup=be+CONVERB>be+whether olmadığını=be+not+PARTICIPLE>be+whether@indirect-question-with(olup_olmadığını) | V sordu=ask .
      clauses: 2=O
      also:
        - S2 C2 V2 (S V)
        - S V S2 C2 V2
      not: olup olmadığını > olmadığını olup @word-before-word(olup,olmadığını) / eğer olduğunu / olup olduğunu @indirect-question-with(olup_olmadığını)
    question-inside.3:
      say: S2 sigortanın=insurance+GENITIVE | M2 ne_kadar=how-much | V2 tuttuğunu=cost+PARTICIPLE@indirect-question-with(-duğunu) | V hatırlayamıyorum=remember+can+not+i .
      clauses: 2=O
      also: V S2 M2 V2
      not: tuttuğunu > tutuyor @indirect-question-with(-duğunu) / tuttuğu @verb-takes-case(hatırlamak,ACCUSATIVE) / tutduğunu @form-by-previous-sound(-tuğunu)
    question-inside.4:
      say: S profesör=professor | S2 deneyin=experiment+GENITIVE | M2 neden=why | V2 başarısız=fail olduğunu=fail+PART+PARTICIPLE@indirect-question-with(-duğunu) | V açıkladı=explain .
      clauses: 2=O
      also:
        - S M2 S2 V2 V
        - (S2 M2) V2 (S V)
        - S V S2 M2 V2
    question-inside.5:
      say: S2 paketimin=package+my+GENITIVE | V2 gelip=come+CONVERB>arrive+whether gelmediğini=come+not+PARTICIPLE>arrive+whether@indirect-question-with(gelip_gelmediğini) | V kontrol=check edebilir=check+PART+can misiniz=QUESTION+you ?
      clauses: 2=O
      also: V S2 V2
    story.1:
      say: S Leo=leo , | R Tom'a=tom+to | T2 bu_akşam=tonight | S2 ünlü=famous bir=INDEFINITE yemek=food:yemek eleştirmeninin=critic+GENITIVE | V2 geleceğini=come+FUTURE+that-clause | V söylüyor=tell .
      clauses: 2=O
    story.2:
      say: S Tom=tom | S2 eleştirmenin=critic+GENITIVE | C2 kim=who | V2 olduğunu=be+PARTICIPLE | V bilmiyor=know+not , | L3 bu_yüzden=so | R3 her=every misafire=guest+to | O3 ücretsiz=free-of-charge tatlı=dessert | V3 veriyor=give>get .
      clauses: 2=O 3=main
    story.3:
      say: T gece_yarısı=midnight | S Leo=leo | V arıyor=call | L2 ve=and | S3 akşamın=evening+GENITIVE | M3 iyi=well | V3 geçip=pass+CONVERB>go+whether geçmediğini=pass+not>go+whether | V2 soruyor=ask .
      clauses: 2=main 3=O2
    story.4:
      say: S herkes=everyone | C çok_memnun=delighted | V kaldı=stay>be | L2 ama=but | S2 eleştirmen=critic | C2 hangi=which misafirdi=guest+be+PAST ?
      clauses: 2=main
    story.5:
      say: X özür_dilerim=sorry , | O tarihleri=date+PLURAL | V karıştırmışım=confuse-mix-up+EVIDENTIAL+i@hearsay-form ; | S2 eleştirmen=critic | T2 yarın=tomorrow | V2 geliyor=come .
      clauses: 2=main
  questions:
    - Tom her misafire ne veriyor? | Tatlı. | Kahve. | İndirim.
    - Leo neden özür diliyor? | Günü şaşırdığı için. | Ödemeyi unuttuğu için. | Tom'u uyandırdığı için.

at-work:
  title: İş yerinde
  patterns:
    asking-someone-to:
      name: Birinden bir şey yapmasını isteme
      shape:
        - S R+den V+mesini istedi
        - S R+e V+mesini söyledi
      notes: ask-someone-with(-mesini) content-before-verb
      forms:
        - ben → yapmamı
        - sen → yapmanı
        - o → yapmasını
        - biz → yapmamızı
        - siz → yapmanızı
        - onlar → yapmalarını
    how-long-since:
      name: Süreyi ve başlangıcı belirtme
      shape:
        - S T+dir V+iyor
        - S T+den beri V+iyor
      notes: duration-with(-dir) since-with(beri) present-for-continuing
      forms:
        - altı yıl → altı yıldır
        - üç saat → üç saattir
        - salı → salıdan beri
        - kapanmak → kapandığından beri
  sentences:
    asking-someone-to.1:
      say: S Bayan_Novak=ms-novak , | R Mia'dan=mia+from@verb-takes-case(istemek,ABLATIVE) | O2 [ bir=INDEFINITE ] sunum=presentation | V2 hazırlamasını=prepare+VERBAL_NOUN+she@ask-someone-with(-masını) | V istedi=ask-request:istemek .
      clauses: 2=O
      also:
        - (S R O2-V2) V
        - S O2 V2 V R
        - R O2 V2 V S
      not: hazırlamasını > hazırlamak / hazırladığını @ask-someone-with(-masını) / hazırlaması @verb-takes-case(istemek,ACCUSATIVE)
    asking-someone-to.2:
      say: S patronum=boss+my | R [ bana=i+to ] | O2 web_sitesini=website | V2 güncellememi=update+VERBAL_NOUN+i@ask-someone-with(-memi) | V söyledi=tell-instruct .
      clauses: 2=O
      also:
        - (S R O2-V2) V
        - S O2 V2 V R
        - R O2 V2 V S
      not: güncellememi > güncellemek / güncellemeye @ask-someone-with(-memi) / güncellemem @verb-takes-case(söylemek,ACCUSATIVE)
    asking-someone-to.3:
      say: O2 toplantıya=meeting+to | V2 katılmamı=attend+VERBAL_NOUN+i@ask-someone-with(-mamı) | V ister=want misiniz=QUESTION+you ?
      clauses: 2=O
      also:
        - V O2 V2
        - V2 V O2
    asking-someone-to.4:
      say: S Omar=omar | R öğrencilerine=student+PLURAL+his+to | O2 sözünü=remark+his>he | V2 kesmemelerini=interrupt+not+VERBAL_NOUN+they@ask-someone-with(-melerini) | V söyledi=tell-instruct .
      clauses: 2=O
      also:
        - (S R O2-V2) V
        - S O2 V2 V R
        - R O2 V2 V S
      not: kesmemelerini > kesmemek / kesmiyorlar @ask-someone-with(-melerini) / kesmemeleri @verb-takes-case(söylemek,ACCUSATIVE)
    asking-someone-to.5:
      say: X [ lütfen=please ] | R [ onlardan=they+from ] | O2 malları=goods | T2 pazartesi=monday [ günü=day>on ] | V2 teslim=deliver etmelerini=deliver+PART+VERBAL_NOUN+they@ask-someone-with(-melerini) | V isteyin=ask-request:istemek+IMPERATIVE .
      clauses: 2=O
      also:
        - (X R (O2 T2)-V2) V
        - (R (O2 T2)-V2) V X
    how-long-since.1:
      say: S Sara=sara | T altı=six yıldır=year+for-duration@duration-with(-dır) | P bu=this klinikte=clinic+at | V çalışıyor=work@present-for-continuing .
      also:
        - (S T P) V
        - S P V T
        - T P V S
      not: yıldır > yıldir @vowel-harmony / yıl için @duration-with(-dır) / yıl beri @postposition-takes-case(beri,ABLATIVE)
    how-long-since.2:
      say: T ne_zamandır=how-long:ne_zamandır@duration-with(-dır) | O gazetecilik=journalism>journalist | V yapıyorsunuz=do+you>be+you@present-for-continuing ?
    how-long-since.3:
      say: T salıdan=tuesday+from beri=since@since-with(beri) | O kararınızı=decision+your | V bekliyoruz=wait+we .
      also:
        - O (T V)
        - T V O
      not: salıdan beri > salı beri / salıya beri @postposition-takes-case(beri,ABLATIVE) / beri salıdan @word-after-noun(beri)
    how-long-since.4:
      say: S2 fabrika=factory | V2 kapandığından=close:kapanmak+PARTICIPLE+from | L2 beri=since@since-with(-dığından_beri) | C@verb-last işsiz=unemployed+be+he .
      also: C S2 V2 L2
      not: kapandığından > kapandı / kapandığı / kapandığında @postposition-takes-case(beri,ABLATIVE)
    how-long-since.5:
      say: T üç=three saattir=hour+for-duration@duration-with(-tir) | O bu=this sonuçları=result+PLURAL | V analiz=analyze ediyorum=analyze+PART+i@present-for-continuing .
      also:
        - O (T V)
        - T V O
    story.1:
      say: S Bayan_Novak=ms-novak , | R Mia'dan=mia+from | R2 bir=INDEFINITE fırın=bakery için=for | O2 logo=logo | V2 tasarlamasını=design-verb+VERBAL_NOUN | V istiyor=ask-request:istemek .
      clauses: 2=O
    story.2:
      say: T pazartesiden=monday+from beri=since | V çiziyorum=draw+i | L2 ama=but>and | S2 hiçbir=none:hiçbir>every fikir=idea | V2 işe_yaramıyor=useless:işe_yaramamak+be !
      clauses: 2=main
    story.3:
      say: S Bayan_Novak=ms-novak | O on=ten çizimi=drawing | V reddediyor=reject | L2 ama=but | O2 sade=plain , kahverengi=brown bir=INDEFINITE daireye=circle+to | V2 bakakalıyor=stare .
      clauses: 2=main
    story.4:
      say: O2 bu=this muhteşem=magnificent kurabiyeyi=cookie | R2 fırıncıya=baker+to | V2 göndermenizi=send+VERBAL_NOUN+you | V istiyorum=want+i .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V başını=head+her>nod sallıyor=nod | L2 ve=and | O3 o=that izi=mark | V3 bırakan=leave-behind+PARTICIPLE | R2 kahve=coffee fincanına=cup+to | M2 gizlice=secretly | V2 teşekkür=thank ediyor=thank+PART .
      clauses: 2=main 3=in-R2
  questions:
    - Kimin logoya ihtiyacı var? | Bir fırıncının. | Bir doktorun. | Bir kuaförün.
    - Kahverengi daire neyin izi? | Bir kahve fincanının. | Kırık bir kalemin. | Çikolatalı bir kurabiyenin.

then-and-now:
  title: Eskiden ve şimdi
  patterns:
    past-habits:
      name: Eski alışkanlıklardan söz etme
      shape:
        - S eskiden O V+rdi
        - S eskiden O V+mezdi
      notes: past-habit-with(-rdi) vowel-harmony
      forms:
        - çalmak → çalardım, çalmazdım
        - yüzmek → yüzerdik
        - biriktirmek → biriktirir miydiniz?
    start-stop-become:
      name: Başlama, bırakma ve değişme
      shape:
        - S V+meye başladı
        - S V+meyi bıraktı
        - S C oldu
      notes: start-stop-with(-meye_başlamak) start-stop-with(-meyi_bırakmak) become-with(olmak)
      forms:
        - gitmek → gitmeye başlamak
        - olmak → olmayı bırakmak
        - kurak → kuraklaşmak
  sentences:
    past-habits.1:
      say: T [ eskiden=formerly ] | Tb her=every gün=day | O flüt=flute | V çalardım=play-music+HABITUAL+PAST+i@past-habit-with(-ardı) .
      also:
        - Tb O V T
        - T O V Tb
        - Tb T O V
      not: çalardım > çalarım @tense-matches-time / çalarımdı @word-before-word(-dı,-m) / çalerdim @vowel-harmony
    past-habits.2:
      say: S Bay_Silva=mr-silva | T [ eskiden=formerly ] | R gemiler=ship+PLURAL için=for | O motor=engine | V tasarlardı=design-verb+HABITUAL+PAST@past-habit-with(-rdı) .
      also:
        - (S T R) O V
        - S R O V T
        - T R O V S
      not: tasarlardı > tasarlar / tasarlıyor @tense-matches-time / tasarlardım @verb-agrees
    past-habits.3:
      say: T [ eskiden=formerly ] | P şelalenin=waterfall+of yakınında=near | V yüzerdik=swim+HABITUAL+PAST+we@past-habit-with(-erdi) .
      also: P (T V)
      not: yüzerdik > yüzeriz @tense-matches-time / yüzerdiz @verb-agrees / yüzardık @vowel-harmony
    past-habits.4:
      say: T [ eskiden=formerly ] | O kartpostal=postcard | V biriktirir=collect+HABITUAL miydiniz=QUESTION+PAST+you@past-habit-with(-ir_miydi) ?
      also: O V T
    past-habits.5:
      say: S annemle=mother+my+and>parent babam=father+my>parent | T [ eskiden=formerly ] | O kapılarını=door+their | V kilitlemezdi=lock+not+HABITUAL+PAST@past-habit-with(-mezdi) .
      also:
        - (S T O) V
        - S O V T
        - T O V S
    start-stop-become.1:
      say: S Mia=mia | P spor_salonuna=gym+to | V gitmeye=go+VERBAL_NOUN+DATIVE | Vb başladı=start@start-stop-with(başlamak) .
      also:
        - P V (S Vb)
        - P S V Vb
        - S Vb P V
      not: gitmeye > gitmek / gitmeyi @verb-takes-case(başlamak,DATIVE) / gidiyor @one-verb-changes
    start-stop-become.2:
      say: S kızınız=daughter+your | T geceleri=night+PLURAL+at | V öksürmeyi=cough+VERBAL_NOUN+ACCUSATIVE | Vb bıraktı=stop-doing@start-stop-with(bırakmak) mı=QUESTION ?
      also:
        - T S V Vb
        - T V Vb S
        - S Vb T V
        - T V S Vb
      not: öksürmeyi > öksürmeye / öksürmek / öksürmekten @verb-takes-case(bırakmak,ACCUSATIVE)
    start-stop-become.3:
      say: S Nina=nina | T mezuniyetten=graduation+from sonra=after | C araştırmacı=researcher | V olmak=become@become-with(olmak) | Vb istiyor=want .
      also:
        - T S C V Vb
        - S C V Vb T
        - T C V Vb S
    start-stop-become.4:
      say: O2 sakal=beard | V2 [ uzatmak=grow:uzatmak ] | V2b istediğim=want+PARTICIPLE+i | L2 için=for>because | V tıraş=shave olmayı=shave+PART+ACCUSATIVE | Vb bıraktım=stop-doing+i@start-stop-with(bırakmak) .
      also:
        - V Vb O2 V2 V2b L2
        - V O2 V2 V2b L2 Vb
      not: olmayı > olmaya / olmak @verb-takes-case(bırakmak,ACCUSATIVE) / olmayi @vowel-harmony
    start-stop-become.5:
      say: P bu=this bölgede=region+in | S iklim=climate | M [ giderek=more:giderek ] | V kuraklaşıyor=dry:kurak+become@become-with(-laş) .
      also:
        - (P S M) V
        - S M V P
    story.1:
      say: S Bay_Silva=mr-silva | T eskiden=formerly | M eşiyle=wife+his+with | P fıskiyenin=fountain+of yanında=next-to | V dans=dance ederdi=dance+PART+HABITUAL+PAST .
    story.2:
      say: S2 eşi=wife+his>she | V2 öldükten=die+CONVERB | L2 sonra=after | P oraya=there:oraya | V gitmeyi=go | Vb bıraktı=stop-doing+he | L3 ve=and | V3 yalnızlaştı=lonely+become .
      clauses: 3=main
    story.3:
      say: T bir=one pazar=sunday günü=day | S Omar=omar | O onu=he | P oraya=there:oraya | V götürüyor=take-somewhere | L2 ve=and | O2 onun=his eşinin=wife+his+of>her en_sevdiği=favorite şarkıyı=song | V2 çalmaya=play-music | V2b başlıyor=start .
      clauses: 2=main
    story.4:
      say: S Omar'ın=omar+of küçük=small kızı=daughter+his | O Bay_Silva'nın=mr-silva+of ellerini=hand+PLURAL+his | V tutuyor=hold>grab | L2 ve=and | V2 dans=dance ediyorlar=dance+PART+they .
      clauses: 2=main
    story.5:
      say: S eşim=wife+my de=also | P ayaklarıma=foot+PLURAL+my+to | V basardı=step-verb+HABITUAL+PAST !
  questions:
    - Bay Silva ile eşi eskiden nerede dans ederdi? | Fıskiyenin yanında. | Köprüde. | Bahçelerinde.
    - Şimdi Bay Silva'yla kim dans ediyor? | Omar'ın kızı. | Omar'ın eşi. | Omar'ın annesi.

the-news:
  title: Haberler
  patterns:
    what-was-done:
      name: Bir şeye ne yapıldığını söyleme
      shape:
        - S V+ildi
        - S … tarafından V+ildi
        - S M+den hasar gördü
      notes: passive-with(-il) form-by-previous-sound(-n) agent-with(tarafından)
      forms:
        - uyarmak → uyarılmak
        - etmek → edilmek
        - tutuklamak → tutuklanmak
        - bulmak → bulunmak
    people-in-general:
      name: İnsanların genel olarak ne yaptığını söyleme
      shape:
        - P O V+ilir
        - insanlar O V
      notes: people-in-general-with(-ilir) people-in-general-with(insanlar) present-for-habit
      forms:
        - pişirmek → pişirilir
        - kutlamak → kutlanır
        - yemek → yenir
  sentences:
    what-was-done.1:
      say: S eski=old köprü=bridge | M fırtınadan=storm+from>storm+by | V hasar=damage>damage-verb gördü=see>damage-verb@passive-with(hasar_görmek) .
      also:
        - M S V
        - M V S
        - S V M
    what-was-done.2:
      say: T dün=yesterday | P sınırda=border+at | S iki=two adam=man | V tutuklandı=arrest+PASSIVE+PAST@passive-with(-n) .
      also:
        - (T P S) V
        - (P S) V T
        - T S V P
      not: tutuklandı > tutuklaıldı / tutuklayıldı @form-by-previous-sound(-n) / tutuklandi @vowel-harmony
    what-was-done.3:
      say: S kütüphane=library | T gelecek=next yıl=year | V yeniden=again>rebuild inşa=build>rebuild edilecek=build+PART+PASSIVE+FUTURE>rebuild@passive-with(-il) .
      also:
        - T S V
        - S V T
        - T V S
      not: edilecek > edecek @passive-with(-il) / etilecek @stem-changes(etmek) / edildi @tense-matches-time
    what-was-done.4:
      say: P [ bir=INDEFINITE ] mağarada=cave+in | S nadir=rare bir=INDEFINITE örümcek=spider | V keşfedildi=discover+PASSIVE+PAST@passive-with(-il) .
      also:
        - S P V
        - S V P
      not: keşfedildi > keşfetildi @stem-changes(keşfetmek) / keşfedindi @form-by-previous-sound(-il) / keşfedıldı @vowel-harmony
    what-was-done.5:
      say: M riskler=risk+PLURAL hakkında=about | V uyarılmadık=warn+PASSIVE+not+PAST+we@passive-with(-ıl) .
      also: V M
      not: uyarılmadık > uyarmaıldık @word-before-word(-ıl,-ma) / uyarınmadık @form-by-previous-sound(-ıl) / uyarilmedik @vowel-harmony
    people-in-general.1:
      say: P Hindistan'da=india+in | S yemekler=meal+PLURAL>cook | M birçok=many farklı=different baharatla=spice+with | V pişirilir=cook+PASSIVE>cook+people@people-in-general-with(-ilir) .
      also:
        - S P M V
        - Hindistan'da yemekler farklı birçok baharatla pişirilir.
        - P M S V
        - S M V P
      not: pişirilir > pişirilmek @present-for-habit / pişirinir @form-by-previous-sound(-il) / pişirılır @vowel-harmony
    people-in-general.2:
      say: S insanlar=people@people-in-general-with(insanlar) | O çok_büyük=huge miktarda=amount+in yiyecek=food | V israf=waste ediyor=waste+PART .
      also: O V S
      not: ediyor > ediyorum / ediyorsun @verb-agrees / etiyor @stem-changes(etmek)
    people-in-general.3:
      say: S [ insan=one-general@people-in-general-with(insan) ] | O her=every manşete=headline+to | V inanmamalı=believe+not+should .
      also: O (S V)
      not: manşete > manşeti / manşette / manşet @verb-takes-case(inanmak,DATIVE)
    people-in-general.4:
      say: P burada=here | S düğünler=wedding+PLURAL | T normalde=normally | M nasıl=how | V kutlanır=celebrate+PASSIVE>celebrate+people@people-in-general-with(-nır) ?
      also:
        - (P S T) M V
        - (S T) M V P
        - (P S) M V T
    people-in-general.5:
      say: P kıyı=coastal:kıyı köylerinde=village+PLURAL+in | T genellikle=generally | S daha=more çok=much balık=fish | V yenir=eat+PASSIVE>eat+people@people-in-general-with(-nir) .
      also:
        - T P S V
        - P S V T
        - kıyı köylerinde genellikle balık daha çok yenir.
        - kıyı köylerinde balık genellikle daha çok yenir.
        - genellikle kıyı köylerinde balık daha çok yenir.
    story.1:
      say: S insanlar=people | O Leo'nun=leo+of ekonomi=economy hakkındaki=about ciddi=serious makalelerini=article+PLURAL+his | T nadiren=rarely | V okuyor=read .
    story.2:
      say: T bir_gün=one-day | S Leo=leo>he | O2 bir=INDEFINITE papağanı=parrot | V2 kurtarmak=rescue | L2 için=so-that | P ağaca=tree+to | V tırmanıyor=climb | L3 ve=and | V3 aşağı=down inemiyor=descend+can+not .
      clauses: 3=main
    story.3:
      say: S papağan=parrot | P evine=home+its+to | V uçuyor=fly | L2 ama=but | S2 Leo=leo | E2 itfaiyeciler=firefighter+PLURAL tarafından=by@agent-with(tarafından) | V2 kurtarılıyor=rescue+PASSIVE .
      clauses: 2=main
    story.4:
      say: T ertesi=next:ertesi sabah=morning | S fotoğrafı=photo+his | P bütün=all>every gazetelerde=newspaper+PLURAL+in | V basılıyor=print+PASSIVE .
    story.5:
      say: T on=ten yılın=year+of ardından=after:ardından | Tb sonunda=finally | C ünlü=celebrity | V oldum=be+PAST+i !
  questions:
    - Leo'nun makaleleri ne hakkında? | Ekonomi. | Yabani hayvanlar. | Ünlüler.
    - Papağana ne oluyor? | Evine uçuyor. | İtfaiyeciler onu yakalıyor. | Ağaçta kalıyor.

guessing:
  title: Tahminler
  patterns:
    what-may-be:
      name: Olasılık bildirme
      shape:
        - S C olabilir
        - S V+ebilir
        - S V+meyebilir
      notes: possibility-with(-ebilir) verb-last
      forms:
        - olmak → olabilir, olmayabilir
        - ulaşmak → ulaşamayabiliriz
    must-or-seems:
      name: Çıkarım ve izlenim bildirme
      shape:
        - S C olmalı
        - S C görünüyor
      notes: deduction-with(olmalı) seeming-with(görünüyor)
      forms:
        - sahte → sahte olmalı
        - duyuyorsunuz → duyuyor olmalısınız
  sentences:
    what-may-be.1:
      say: S anahtarlar=key+PLURAL | P [ senin=your ] sırt_çantanda=backpack+your+in | V olabilir=be+may@possibility-with(-abilir) .
      also: P V S
      not: olabilir > olebilir @vowel-harmony / olbilir @possibility-with(-abilir) / olabilirsin @verb-agrees
    what-may-be.2:
      say: S hafif=mild [ bir=INDEFINITE ] enfeksiyonunuz=infection+your | V olabilir=be+may>have+may@possibility-with(-abilir) .
      not: olabilir > olabilirsiniz @verb-agrees / varabilir @word-for-this-sense(olabilir,varabilir) / olabilır @vowel-harmony
    what-may-be.3:
      say: T bu_gece=tonight:bu_gece | S kar_fırtınası=snowstorm | V olabilir=be+may>exist+may@possibility-with(-abilir) .
      also: S V T
    what-may-be.4:
      say: O o=that mantarları=mushroom+PLURAL | V yemeyin=eat+not+IMPERATIVE , | L2 [ çünkü=because ] | C2 zehirli=poisonous | V2 olabilirler=be+may+they@possibility-with(-abilir) .
      also: (O V) , (L2 C2-V2)
    what-may-be.5:
      say: T gün_batımından=sunset+from önce=before | P limana=harbor+to | V ulaşamayabiliriz=reach+can+not+may+we@possibility-with(-abilir) .
      also:
        - P (T V)
        - T V P
      not: ulaşamayabiliriz > ulaşabiliriz değil / ulaşabilmeyiz @negation-with(-amayabilir) / ulaşamaabiliriz @form-by-previous-sound(-yabilir)
    must-or-seems.1:
      say: M kızınızla=daughter+your+with | Mb çok=very | V gurur=proud:gurur_duymak duyuyor=feel:duymak>proud | Vb olmalısınız=must-deduction+be+you@deduction-with(olmalı) .
      also: Mb V Vb M
      not: duyuyor olmalısınız > duyuyorsunuz olmalısınız / duyuyorsunuz olmalı @person-ending-on(olmalı) / duymak olmalısınız @verb-form-before(olmalı,PROGRESSIVE)
    must-or-seems.2:
      say: S Bayan_Novak=ms-novak | M ilerlememden=progress+my+from | C memnun=satisfied | V görünüyor=seem@seeming-with(görünüyor) .
      also:
        - M S C V
        - S C V M
        - M C V S
      not: görünüyor > görüyor @word-for-this-sense(görünmek,görmek) / bakıyor @word-for-this-sense(görünmek,bakmak) / görünüyorum @verb-agrees
    must-or-seems.3:
      say: P bu=this hesaplamalarda=calculation+PLURAL+in | S [ bir=INDEFINITE ] hata=mistake | V olmalı=must-deduction+exist@deduction-with(olmalı) .
      also: S V P
    must-or-seems.4:
      say: S bu=this oteldeki=hotel+at fiyatlar=price+PLURAL | C makul=reasonable | V görünüyor=seem@seeming-with(görünüyor) .
      also: C V S
      not: görünüyor > görüyor @word-for-this-sense(görünmek,görmek) / bakıyor @word-for-this-sense(görünmek,bakmak) / görüniyor @vowel-harmony
    must-or-seems.5:
      say: S bu=this bilezik=bracelet | C çok=very ucuz=cheap+be , | L2 [ o_hâlde=so:o_hâlde ] | C2 sahte=fake | V2 olmalı=must-deduction+be@deduction-with(olmalı) .
      clauses: 2=main
      also: S C , C2 V2 L2
    story.1:
      say: S Sara=sara | P eve=home+to | V geliyor=come | L2 ve=and | P2 masanın=table+of üstünde=on | O2 tuhaf=strange , siyah=black bir=INDEFINITE cisim=object | V2 buluyor=find .
      clauses: 2=main
    story.2:
      say: S2 bunun=this+GENITIVE>it , | M2 Omar'ın=omar+of yanardağlar=volcano+PLURAL hakkındaki=about dersi=lesson+his için=for | C2 bir=INDEFINITE taş=rock | V2 olabileceğini=be+may+that-clause | V düşünüyor=think+she .
      clauses: 2=O
    story.3:
      say: S bu=this , | C bir=one milyon=million yıllık=year>year+old | V olmalı=must-deduction+be !
    story.4:
      say: S Omar=omar | C mahcup=embarrassed | V görünüyor=seem | L2 ve=and | P2 cismin=object+of>it üstüne=on | M2 sessizce=quietly | O2 bir=INDEFINITE mum=candle | V2 koyuyor=put .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O onu=he | V öpüyor=kiss | L2 ve=and | O2 doğum_günü=birthday pastasından=cake+her+from bir=INDEFINITE parçayı=piece | M2 cesurca=bravely | V2 yiyor=eat .
      clauses: 2=main
  questions:
    - Sara cismin ne olduğunu sanıyor? | Taş. | Şapka. | Oyuncak.
    - Cisim aslında ne? | Pasta. | Lamba. | Bir somun ekmek.

obstacles:
  title: Engeller
  patterns:
    too-or-enough:
      name: Fazlalık ve yeterlilik bildirme
      shape:
        - S … için fazla C
        - S V+ecek kadar C
      notes: too-much-with(fazla) enough-with(-ecek_kadar)
      forms:
        - dar → fazla dar
        - kesmek → kesecek kadar keskin
    against-expectation:
      name: Her şeye rağmen geçerli olanı söyleme
      shape:
        - V+mesine rağmen S V
        - V+diği hâlde S V
        - V+se de S V
      notes: although-with(-mesine_rağmen) although-with(-diği_hâlde) although-with(-se_de)
      forms: olmak → olmasına rağmen, olduğu hâlde, olsa da
  sentences:
    too-or-enough.1:
      say: S bu=this sokak=street | M [ bir=INDEFINITE ] otobüs=bus için=for | C fazla=too@too-much-with(fazla) dar=narrow+be .
      also:
        - M S C
        - S C M
        - M C S
      not: fazla dar > dar fazla @word-before-word(fazla,dar) / fazlası dar / fazlaya dar @word-never-changes(fazla)
    too-or-enough.2:
      say: S bıçak=knife | O2 ananası=pineapple | V2 kesecek=cut+PARTICIPLE | L2 kadar=as:kadar>enough@enough-with(-ecek_kadar) | C keskin=sharp | X değil=not+be .
      also:
        - O2 V2 L2 C X S
        - S C X O2 V2 L2
      not: kesecek > kesmek / kesiyor / kesmeyi @fixed-pair(-ecek,kadar)
    too-or-enough.3:
      say: O2 satranç=chess | V2 oynayacak=play+PARTICIPLE | L2 [ kadar=as:kadar>enough@enough-with(-acak_kadar) ] | S sabrım=patience+my | V yok=exist+not>have+not+i .
      also: S V O2 V2 L2
      not: oynayacak > oynamak / oynuyorum @fixed-pair(-acak,kadar) / oynayecek @vowel-harmony
    too-or-enough.4:
      say: P okyanusta=ocean+in | S [ çok=much ] fazla=too@too-much-with(fazla) plastik=plastic | V var=exist .
      also:
        - S V P
        - okyanusta plastik çok fazla.
        - okyanusta plastik çok fazla var.
    too-or-enough.5:
      say: S oğlunuz=son+your | M2 yalnız=alone | V2 seyahat=travel edecek=travel+PART+PARTICIPLE | L2 kadar=as:kadar>enough@enough-with(-ecek_kadar) | C büyük=big+be>old+be mü=QUESTION ?
      also:
        - M2 V2 L2 C S
        - S C M2 V2 L2
    against-expectation.1:
      say: S2 patika=path | C2 dik=steep | V2 olmasına=be+VERBAL_NOUN+DATIVE | L2 rağmen=although@although-with(rağmen) | P tepeye=top+to | V ulaştık=reach+we .
      also: P (S2-C2-V2-L2 V)
      not: olmasına > olması / olmasından / oldu @postposition-takes-case(rağmen,DATIVE)
    against-expectation.2:
      say: C2 yetenekli=talented | V2 olmasına=be+VERBAL_NOUN+she | L2 rağmen=although@although-with(rağmen) | M pek=much:pek | S öz_güveni=confidence+her | V yok=exist+not>have+not .
      also:
        - C2 V2 L2 S M V
        - (M S) V C2 V2 L2
      not: olmasına rağmen > rağmen @word-needed(olmasına) / olmasını rağmen @postposition-takes-case(rağmen,DATIVE) / rağmen olmasına @linker-last
    against-expectation.3:
      say: T2 çoğu_zaman=often:çoğu_zaman | C2 stresli=stressful | V2 olsa=be+CONDITIONAL+it | L2 da=also>although@although-with(-sa_da) | O mesleğimi=profession+my | V seviyorum=love:sevmek+i .
      also:
        - O (T2-C2-V2-L2 V)
        - çoğu zaman stresli de olsa mesleğimi seviyorum.
        - mesleğimi çoğu zaman stresli de olsa seviyorum.
        - mesleğimi seviyorum, çoğu zaman stresli de olsa.
        - T2 C2 V2 L2 V O
      not: olsa da > olsa de @vowel-harmony / olse da @vowel-harmony / olmak da @fixed-pair(-sa,da)
    against-expectation.4:
      say: T2 sık_sık=often | V2 tartışmalarına=argue+VERBAL_NOUN+they | L2 rağmen=although@although-with(rağmen) | O birbirlerine=each-other+to | V saygı=respect-verb duyuyorlar=respect-verb+PART+they .
      also:
        - O (T2-V2-L2 V)
        - T2 V2 L2 V O
    against-expectation.5:
      say: O2 kask=helmet | V2 taktığım=wear:takmak+PARTICIPLE+i | L2 hâlde=although:-diği_hâlde@although-with(-dığı_hâlde) | O beni=i | V tanıdı=recognize+he .
      also: (O2-V2-L2 O V)
      not: taktığım > taktım / takmak / takıyordum @verb-form-before(hâlde,PARTICIPLE)
    story.1:
      say: S Tom'un=tom+of restoranı=restaurant+his , | M Nina'nın=nina+of doğum_günü=birthday partisi=party+her için=for | C fazla=too küçük=small+be .
    story.2:
      say: S2 herkese=everyone+to yetecek=suffice>enough kadar=as:kadar>enough yemeği=food:yemek+his | V2 olmasına=be>have | L2 rağmen=although | S sadece=only on_iki=twelve sandalyesi=chair+his | V var=exist>have+he .
    story.3:
      say: S Bay_Silva=mr-silva | O2 gürültülü=loud müzikten=music+from | V2 nefret=hate etmesine=hate+PART | L2 rağmen=although | O bahçesini=garden+his | M cömertçe=generously | V sunuyor=offer:sunmak .
    story.4:
      say: T gece_yarısı=midnight | S öğrenciler=student+PLURAL | V2 dans=dance edemeyecek=dance+PART+can+not | L2 kadar=as:kadar>too | V yoruluyor=tired:yorulmak+be | L3 ve=and | S3 müzik=music | V3 duruyor=stop .
      clauses: 3=main
    story.5:
      say: X@fragment-alone lütfen=please | O@fragment-alone sadece=only bir=one şarkı=song daha=more , | L2 hem_de=and:hem_de | M2@fragment-alone biraz=a-little daha=more yüksek_sesle=loudly !
      clauses: 2=main
  questions:
    - Tom'un neyi yeterli değil? | Sandalyesi. | Yemeği. | Tabağı.
    - Gece yarısı kim müziğin sürmesini istiyor? | Bay Silva. | Nina. | Öğrenciler.
