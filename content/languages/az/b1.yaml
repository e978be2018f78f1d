people-and-things:
  title: İnsanlar və əşyalar
  patterns:
    one-who-does:
      name: Gördüyü işə görə təsvir etmək
      shape: O V+an S V
      notes: relative-by-verb-form(-an) relative-before-noun
      forms:
        - yaşamaq → yaşayan
        - getmək → gedən
    thing-acted-on:
      name: Üzərində görülən işə görə təsvir etmək
      shape: S+ın V+dığı O V
      notes: relative-by-verb-form(-dığı) subject-as-owner relative-before-noun
      forms:
        - mən → aldığım
        - sən → aldığın
        - Tom → Tomun aldığı
  sentences:
    one-who-does.1:
      say: S [ mən=i ] | O2 köhnə=old motosikletləri=motorcycle+PLURAL+ACCUSATIVE | V2 təmir_edən=repair+PARTICIPLE@relative-by-verb-form(-ən) | O [ bir=INDEFINITE ] usta=mechanic | V tanıyıram=know-person .
      clauses: 2=in-O
      also: O2 V2 O V S
      not: təmir_edən bir usta > təmir_edir bir usta / təmir_etmək bir usta @relative-by-verb-form(-ən) / bir usta təmir_edən @relative-before-noun
    one-who-does.2:
      say: P2 yuxarıda=upstairs | V2 yaşayan=live+PARTICIPLE@relative-by-verb-form(-an) | S qadın=woman | C memardır=architect+be .
      clauses: 2=in-S
      not: yaşayan qadın > qadın yaşayan @relative-before-noun / yaşayır qadın @relative-by-verb-form(-an) / yaşayən qadın @vowel-harmony
    one-who-does.3:
      say: P2 adaya=island+to | V2 gedən=go+PARTICIPLE@relative-by-verb-form(-ən) | S bərə=ferry | C budur=this+be ?
      clauses: 2=in-S
      also: C P2 V2 S
      not: gedən bərə > bərə gedən @relative-before-noun / getmək bərə @relative-by-verb-form(-ən) / getən bərə @form-of-word(getmək,gedən)
    one-who-does.4:
      say: E [ bizə=we+DATIVE ] | M2 iki=two dildə=language+in | M2b sərbəst=fluently | V2 danışan=speak+PARTICIPLE@relative-by-verb-form(-an) | S könüllülər=volunteer+PLURAL | C lazımdır=need .
      clauses: 2=in-S
      also:
        - E M2b M2 V2 S C / M2 M2b V2 S E C
        - M2 M2b V2 S C E
    one-who-does.5:
      say: E [ mənim=my ] qonşularımın=neighbor+PLURAL+my+GENITIVE | T2 bütün=all gecə=night | V2 hürən=bark+PARTICIPLE@relative-by-verb-form(-ən) | S [ bir=INDEFINITE ] küçüyü=puppy+POSSESSIVE | V var=exist>have .
      clauses: 2=in-S
    thing-acted-on.1:
      say: S2 Tomun=tom+GENITIVE@subject-as-owner | V2 bişirdiyi=bake+PARTICIPLE@relative-by-verb-form(-diyi) | S piroq=pie | C [ çox=very ] dadlıdır=delicious+be .
      clauses: 2=in-S
      not: Tomun bişirdiyi > Tomun bişirdi / Tomun bişirən @relative-by-verb-form(-diyi) / Tomun bişirdiyim @subject-as-owner
    thing-acted-on.2:
      say: S [ mən=i ] | V2 göndərdiyiniz=send+PARTICIPLE+you:siz@relative-by-verb-form(-diyiniz) | O sənədi=document+ACCUSATIVE | V aça=open bilmirəm=can:bilmək+not .
      clauses: 2=in-O
      also: V2 O S V
      not: göndərdiyiniz sənədi > sənədi göndərdiyiniz @relative-before-noun / göndərdiniz sənədi @relative-by-verb-form(-diyiniz) / göndərdiyiniz sənəd @specific-object-marked
    thing-acted-on.3:
      say: S Sara=sara | S2 Ömərin=omar+GENITIVE@subject-as-owner | R2 [ ona=she+DATIVE ] | V2 verdiyi=give+PARTICIPLE@relative-by-verb-form(-diyi) | O boyunbağını=necklace+ACCUSATIVE | V taxıb=wear:taxmaq .
      clauses: 2=in-O
      also: S R2 S2 V2 O V / S2 R2 V2 O S V
    thing-acted-on.4:
      say: S2 [ bizim=we+GENITIVE ] | V2 işə_götürdüyümüz=hire+PARTICIPLE@subject-as-owner | S mühasib=accountant | C çox=very etibarlıdır=reliable+be .
      clauses: 2=in-S
    thing-acted-on.5:
      say: S2 [ sənin=you+GENITIVE ] | V2 aldığın=buy+PARTICIPLE@subject-as-owner | S suvenirlər=souvenir+PLURAL | P haradadır=where+be ?
      clauses: 2=in-S
      also: P S2 V2 S
      not: aldığın > aldın @relative-by-verb-form(-dığın) / aldığı / aldığım @subject-as-owner
    story.1:
      say: S Mia=mia | T2 keçən=last-previous qış=winter | V2 toxuduğu=knit+PARTICIPLE+she | O əlcəkləri=glove+PLURAL+ACCUSATIVE | V tapa=find bilmir=can:bilmək+not .
      clauses: 2=in-O
    story.2:
      say: S o=she | O2 hər_şeyi=everything+ACCUSATIVE | V2 sezən=notice+PARTICIPLE | R qonşusu=neighbor+her cənab_Silvadan=mr-silva+ABLATIVE | V soruşur=ask .
      clauses: 2=in-R
    story.3:
      say: S mən=i | O2 yumşaq=soft , isti=warm şeylər=thing+PLURAL | V2 oğurlayan=steal+PARTICIPLE | O bir=INDEFINITE oğru=thief | V tanıyıram=know-person .
      clauses: 2=in-O
    story.4:
      say: P onun=his zirzəmisində=basement+in | S üç=three balaca=tiny pişik_balası=kitten | Pb əlcəklərin=glove+PLURAL+GENITIVE üstündə=on | V yatır=sleep .
    story.5:
      say: S Mia=mia | O onların=their anasını=mother+ACCUSATIVE | V bağışlayır=forgive | L2 və=and | R2 ona=she+DATIVE | O2 şərf=scarf də=also | V2 gətirir=bring .
      clauses: 2=main
  questions:
    - Əlcəklər haradadır? | Zirzəmidə. | Bağda. | Çarpayının altında.
    - Mia ana pişiyə nə gətirir? | Şərf. | Bir az süd. | Yastıq.

arrangements:
  title: Razılaşmalar
  patterns:
    real-condition:
      name: Şərt bildirmək
      shape: əgər S V+sa , S V
      notes: condition-with(-sa) clause-before-main
      forms:
        - almaq → alsam, alsan, alsa
        - keçmək → keçsəm, keçsən, keçsə
    exception-or-requirement:
      name: Yeganə istisnanı və ya tələbi bildirmək
      shape:
        - S V+masa , S V
        - S V , təki S V+sın
      notes: unless-with(-masa) provided-with(təki)
  sentences:
    real-condition.1:
      say: L2 [ əgər=if ] | T2 sabah=tomorrow | S2 yağış=rain | V2 yağsa=rain-verb+CONDITIONAL@condition-with(-sa) , | O pikniki=picnic+ACCUSATIVE | V ləğv_edəcəyik=cancel+we+FUTURE .
      also:
        - T2 L2 S2 V2 , O V / O V , L2 T2 S2 V2 / L2 S2 V2 , (T2 O) V / L2 S2 T2 V2 , O V
        - O , L2 T2 S2 V2 , V
      not: yağsa > yağmaq / yağan @condition-with(-sa) / yağsə @vowel-harmony
    real-condition.2:
      say: L2 [ əgər=if ] | T2 bu_gün=today | V2 qeydiyyatdan_keçsəniz=register+CONDITIONAL+you:siz@condition-with(-sə) , | O endirim=discount | V alacaqsınız=get+FUTURE .
      also: T2 L2 V2 , O V / O V , L2 T2 V2
    real-condition.3:
      say: L2 [ əgər=if ] | S2 ağrı=pain | V2 artsa=grow:artmaq+CONDITIONAL>become+bad@condition-with(-sa) , | T dərhal=immediately | R [ mənə=i+DATIVE ] | V zəng_edin=call+IMPERATIVE .
      also:
        - (L2 S2) V2 , (T R) V / (T R) V , L2 S2 V2
        - R , L2 S2 V2 , T V / L2 S2 V2 , T V R
      not: artsa > artmaq @condition-with(-sa) / artsə @vowel-harmony / artsanız @verb-agrees
    real-condition.4:
      say: L2 [ əgər=if ] | S2 Leo=leo | O2 vizasını=visa+his+ACCUSATIVE | V2 alsa=get+CONDITIONAL@condition-with(-sa) , | P Hindistana=india+to | V uçacaq=fly+he+FUTURE .
      also:
        - S2 L2 O2 V2 , P V / L2 O2 V2 , S2 P V / S2 P V , L2 O2 V2
        - O2 V2 , S2 P V
      not: alsa > almaq @condition-with(-sa) / alsam / alsan @verb-agrees
    real-condition.5:
      say: L2 [ əgər=if ] | S2 səndəllər=sandal+PLURAL | V2 uyğun_gəlməsə=fit+not+CONDITIONAL@condition-with(-sə) , | O pulumu=money+my>refund | V geri=back ala=get bilərəm=can:bilmək+i ?
      also: S2 L2 V2 , O V / O V , L2 S2 V2
    exception-or-requirement.1:
      say: C2 təcili=urgent | V2 olmasa=be+unless@unless-with(-masa) , | S [ mən=i ] | R [ sənə=you+DATIVE ] | V zəng_etməyəcəyəm=call+not+FUTURE .
      also:
        - S C2 V2 , R V / S R V , C2 V2 / S R , C2 V2 , V
        - C2 V2 , R S V
      not: olmasa > olmamaq / olmayan @unless-with(-masa) / olməsə @vowel-harmony
    exception-or-requirement.2:
      say: O [ mənim=my ] furqonumu=van+my+ACCUSATIVE | V götürə=take>borrow bilərsən=can:bilmək+you>may-allowed+you , | L2 təki=as-long-as:təki@provided-with(təki) | M2 ehtiyatla=carefully:ehtiyatla | V2 sür=drive+IMPERATIVE .
      also: L2 M2 V2 , O V
    exception-or-requirement.3:
      say: S2 bronumuz=reservation+our | V2 olmasa=be+unless>have+unless@unless-with(-masa) , | R [ bizə=we+DATIVE ] | O masa=table | V verməyəcəklər=give+not+they>get+not .
      also: R O V , S2 V2 / R , S2 V2 , O V
    exception-or-requirement.4:
      say: S istənilən=any:istənilən hostel=hostel | V yarayar=fine-acceptable:yaramaq , | L2 təki=as-long-as:təki@provided-with(təki) | C2 təmiz=clean | V2 olsun=be+IMPERATIVE .
      also:
        - L2 C2 V2 , S V
        - S , L2 C2 V2 , V
      not: olsun > olur / olmaq @verb-form-after(təki,IMPERATIVE) / olsin @vowel-harmony
    exception-or-requirement.5:
      say: S2 fırtına=storm | V2 olmasa=be+unless>exist+unless@unless-with(-masa) , | S orkestr=orchestra | P açıq_havada=outdoors | V çalacaq=play-music+FUTURE .
      also:
        - S , S2 V2 , P V / S P V , S2 V2
        - S2 V2 , P S V
      not: olmasa > varmasa / olmamaq @unless-with(olmasa) / olmasam @verb-agrees
    story.1:
      say: T2 şənbə=saturday günü=day | V2 uşağa_baxsan=babysit+if+you , | R sənə=you+DATIVE | O şam_yeməyi=dinner | V bişirərəm=cook+i .
    story.2:
      say: S Nina=nina | V tərəddüd_edir=hesitate , | L2 çünki=because | O2 onun=his dəhşətli=horrible kələm=cabbage şorbasını=soup+ACCUSATIVE | T2 hələ_də=still | V2 xatırlayır=remember+she .
    story.3:
      say: S2 sən=you | V2 kömək_etməsən=help+unless , | S Sara=sara ilə=with>and mən=i | O caz=jazz konsertini=concert+ACCUSATIVE | V buraxacağıq=miss-event .
    story.4:
      say: V gələrəm=come+i , | L2 təki=as-long-as:təki | O3 yemək=food | V3 bişirməyəcəyinə=cook+not+PARTICIPLE | V2 söz_ver=promise+you !
      clauses: 3=O2
    story.5:
      say: T şənbə=saturday günü=day | S Ömər=omar | O pizza=pizza | V sifariş_edir=order , | S2 qızı=daughter+his | L2 isə=whereas>and | R2 Ninaya=nina+DATIVE | M2 ürəkdən=warmly:ürəkdən | V2 təşəkkür_edir=thank .
      clauses: 2=main
  questions:
    - Ömər və Sara hara getmək istəyirlər? | Konsertə. | Toya. | Restorana.
    - Ömər nəyə söz verməlidir? | Yemək bişirməyəcəyinə. | Gecikməyəcəyinə. | Mahnı oxumayacağına.

what-happened:
  title: Nə baş verdi
  patterns:
    background-and-event:
      name: Hadisə zamanı davam edən iş
      shape:
        - S V+anda S V+ırdı
        - S V+arkən O V+dı
      notes: background-and-event(-ırdı,-anda) when-with(-arkən)
      forms:
        - keçmək → keçirdik
        - oynamaq → oynayarkən
    before-after-doing:
      name: Bir işdən əvvəl və ya sonra
      shape:
        - V+mazdan əvvəl O V
        - V+andan sonra O V
      notes: before-with(-mazdan_əvvəl) after-with(-andan_sonra)
  sentences:
    background-and-event.1:
      say: S2 telefon=phone | V2 zəng_çalanda=ring-verb+when-link+CONVERB | S [ mən=i ] | O köynək=shirt | V ütüləyirdim=iron-verb+IMPERFECT@background-and-event(ütüləyirdim,zəng_çalanda) .
      also: S S2 V2 O V / S O V S2 V2
      not: ütüləyirdim > ütüləyirdi / ütüləyirdin @verb-agrees / ütüləyirəmdi @form-of-word(ütüləmək,ütüləyirdim)
    background-and-event.2:
      say: S Nina=nina | O2 tennis=tennis | V2 oynayarkən=play+while+CONVERB@background-and-event(oynayarkən,zədələdi) | O biləyini=wrist+her+ACCUSATIVE | V zədələdi=hurt-injure .
      also:
        - (S O2-V2 O) V
        - S O V O2 V2
      not: oynayarkən > oynayarkan @word-never-changes(-kən) / oynamaqkən / oynadıkən @when-with(-arkən)
    background-and-event.3:
      say: S2 mühərrik=engine | V2 dayananda=stop+when-link+CONVERB | S [ biz=we ] | P körpüdən=bridge+ABLATIVE | V keçirdik=cross+IMPERFECT@background-and-event(keçirdik,dayananda) .
      also: S S2 V2 P V / S P V S2 V2
    background-and-event.4:
      say: S2 hamı=everyone | V2 yatarkən=sleep+while+CONVERB@background-and-event(yatarkən,girdi) | P evə=house+into | S oğru=burglar | V girdi=enter .
      also:
        - (S2-V2 P S) V
        - S2 V2 S V P
      not: yatarkən > yatarkan @word-never-changes(-kən) / yatmaqkən / yatdıkən @when-with(-arkən)
    background-and-event.5:
      say: S [ siz=you:siz+POLITE ] | O2 partlayışı=explosion+ACCUSATIVE | V2 eşidəndə=hear+when-link+CONVERB | O nə=what | V edirdiniz=do+IMPERFECT@background-and-event(edirdiniz,eşidəndə) ?
      also:
        - O2 V2 S O V / S O V O2 V2
        - O2 V2 O V S
    before-after-doing.1:
      say: O2 yaraya=wound+DATIVE | V2 toxunmazdan=touch+CONVERB | L2 əvvəl=before@before-with(-mazdan_əvvəl) | O əllərini=hand+PLURAL+your | V yu=wash+IMPERATIVE .
      also: O (O2-V2-L2 V)
      not: toxunmazdan əvvəl > toxunmaz əvvəl / toxunmaq əvvəl @before-with(-mazdan_əvvəl) / toxunməzdən əvvəl @vowel-harmony
    before-after-doing.2:
      say: S Mia=mia | O2 çamadanını=suitcase+her+ACCUSATIVE | V2 boşaldandan=unpack+CONVERB | L2 sonra=after@after-with(-andan_sonra) | M bir_az=a-little>short | V mürgülədi=nap:mürgüləmək .
      also: O2 V2 L2 S M V
    before-after-doing.3:
      say: S [ mən=i ] | P2 balıq_tutmağa=fish-verb+DATIVE | V2 getməzdən=go+CONVERB | L2 əvvəl=before@before-with(-məzdən_əvvəl) | T həmişə=always | O hava_proqnozunu=forecast:hava_proqnozu+ACCUSATIVE | V yoxlayıram=check .
      also: (S P2-V2-L2 T O) V
    before-after-doing.4:
      say: S2 kərə_yağı=butter | V2 əriyəndən=melt+CONVERB | L2 sonra=after@after-with(-əndən_sonra) | O qalan=remain+PARTICIPLE>other ərzaqları=ingredient+PLURAL+ACCUSATIVE | V əlavə_et=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: əriyəndən sonra > əriyən sonra / ərimək sonra @after-with(-əndən_sonra) / sonra əriyəndən @word-before-word(əriyəndən,sonra)
    before-after-doing.5:
      say: S [ onlar=they ] | O sazişi=agreement+ACCUSATIVE | V2 imzalamazdan=sign+CONVERB | L2 əvvəl=before@before-with(-mazdan_əvvəl) | V müzakirə_etdilər=discuss .
      also: (S O V2-L2) V
      not: imzalamazdan > imzalamaq / imzalamaz @before-with(-mazdan_əvvəl) / imzalaməzdən @vowel-harmony
    story.1:
      say: S Leo=leo | M2 Mia=mia ilə=with | P2 hava_limanında=airport+at | V2 gözləyərkən=wait+while+CONVERB | S3 bir=INDEFINITE problem=problem | V3 olduğunu=be+PARTICIPLE | V gördü=see>notice .
      clauses: 3=O
    story.2:
      say: P2 evdən=home+from | V2 çıxmazdan=exit+CONVERB>leave | L2 əvvəl=before | O pasportumu=passport+my+ACCUSATIVE | P etibarlı=reliable>safe bir=INDEFINITE yerə=place+DATIVE | V qoymuşdum=put+i , | L3 amma=but | P3@fragment-alone hara=where-to>where ?
      clauses: 3=main
    story.3:
      say: S Mia=mia | O2 onun=his bütün=all baqajını=luggage+ACCUSATIVE | V2 ələk-vələk_edəndən=search-through+CONVERB | L2 sonra=after | V3 ah_çəkib=sigh+CONVERB | V əyləşdi=sit-down .
    story.4:
      say: S Leo=leo | O taksi=taxi | V çağırırdı=call:çağırmaq | L2 ki=when-link:ki , | S2 Mia=mia>she | M2 birdən=suddenly | V2 xısın-xısın_güldü=giggle .
    story.5:
      say: P o_biri=other:o_biri əlində=hand+your+in | O nə=what | V tutmusan=hold+you ?
  questions:
    - Pasport harada idi? | Leonun əlində. | Leonun baqajında. | Leonun evində.
    - Mia güləndə Leo nə edirdi? | Taksi çağırırdı. | Bilet alırdı. | Çamadanı açırdı.

goals:
  title: Məqsədlər
  patterns:
    own-purpose:
      name: Məqsədi bildirmək
      shape: S O V+maq üçün O V
      notes: purpose-with(üçün) verb-form-before(üçün,INFINITIVE)
    purpose-for-others:
      name: Başqasının xatirinə iş görmək
      shape: S V ki , S V+sın
      notes: purpose-for-other-with(ki) form-needed(IMPERATIVE)
      forms:
        - mən → edə bilim
        - o → yata bilsin
        - onlar → eşitməsinlər
  sentences:
    own-purpose.1:
      say: S Tom=tom | O2 restoran=restaurant | V2 açmaq=open+INFINITIVE | L2 üçün=for>so-that@purpose-with(üçün) | O pul=money | V yığır=save-money:yığmaq .
      also:
        - O2 V2 L2 S O V / S O V O2 V2 L2
        - Tom restoran açmağa pul yığır.
      not: açmaq üçün > üçün açmaq @word-before-word(açmaq,üçün) / açır üçün / açmağa üçün @verb-form-before(üçün,INFINITIVE)
    own-purpose.2:
      say: S [ mən=i ] | O2 stresi=stress+ACCUSATIVE | V2 azaltmaq=reduce+INFINITIVE | L2 üçün=for>so-that@purpose-with(üçün) | O yoqa=yoga ilə=with | V məşğul_oluram=do:məşğul_olmaq .
      also: (S O2-V2-L2 O) V / S O V O2 V2 L2
    own-purpose.3:
      say: S Nina=nina | O2 təqaüd=scholarship | V2 almaq=get+INFINITIVE | L2 üçün=for>so-that@purpose-with(üçün) | M səylə=hard-adv | V oxuyur=study .
      also:
        - O2 V2 L2 S M V / S M V O2 V2 L2
        - S M O2 V2 L2 V
      not: almaq üçün > alır üçün / alsın üçün @verb-form-before(üçün,INFINITIVE) / almaq çünki @purpose-with(üçün)
    own-purpose.4:
      say: S [ biz=we ] | O2 günəşin_doğmasına=sunrise+DATIVE | V2 baxmaq=watch+INFINITIVE | L2 üçün=for>so-that@purpose-with(üçün) | P təpəyə=hill+DATIVE | V qalxdıq=rise>climb .
      also: (S O2-V2-L2 P) V / S P V O2 V2 L2
    own-purpose.5:
      say: O2 ödənişi=payment+ACCUSATIVE | V2 təsdiqləmək=confirm+INFINITIVE | L2 üçün=for>so-that@purpose-with(üçün) | O yaşıl=green düyməni=button+ACCUSATIVE | V basın=press+IMPERATIVE .
      also: O (O2-V2-L2 V)
      not: təsdiqləmək üçün > üçün təsdiqləmək @word-before-word(təsdiqləmək,üçün) / təsdiqləyir üçün @verb-form-before(üçün,INFINITIVE) / təsdiqləmək görə @word-for-this-sense(üçün,görə)
    purpose-for-others.1:
      say: M yavaş=slowly | V danışın=speak+IMPERATIVE | L2 ki=so-that:ki@purpose-for-other-with(ki) , | S2 [ mən=i ] | O2 hər_şeyi=everything+ACCUSATIVE | V2 tərcümə_edə=translate bilim=can:bilmək .
      also: M V L2 , O2 S2 V2
    purpose-for-others.2:
      say: S Ömər=omar | O pərdələri=curtain+PLURAL+ACCUSATIVE | V bağladı=close | L2 ki=so-that:ki@purpose-for-other-with(ki) , | S2 Sara=sara | V2 yata=sleep bilsin=can:bilmək+IMPERATIVE .
      also: O S V L2 , S2 V2
      not: bilsin > bilmək / bilən @form-needed(IMPERATIVE) / bilim @verb-agrees
    purpose-for-others.3:
      say: S [ mən=i ] | O nərdivanı=ladder+ACCUSATIVE | V tutaram=hold | L2 ki=so-that:ki@purpose-for-other-with(ki) , | S2 [ siz=you:siz+POLITE ] | V2 yıxılmayasınız=fall:yıxılmaq+not+OPTATIVE .
      also: O S V L2 , S2 V2
    purpose-for-others.4:
      say: S [ biz=we ] | V pıçıldaşırıq=whisper:pıçıldaşmaq | L2 ki=so-that:ki@purpose-for-other-with(ki) , | S2 uşaqlar=child+PLURAL | O2 [ bizi=we+ACCUSATIVE ] | V2 eşitməsinlər=hear+not+IMPERATIVE .
      also: S V L2 , O2 S2 V2
      not: eşitməsinlər > eşitməmək / eşitməyən @form-needed(IMPERATIVE) / eşitməyək @verb-agrees
    purpose-for-others.5:
      say: S [ o=she ] , | O sxem=diagram | V çəkdi=draw | L2 ki=so-that:ki@purpose-for-other-with(ki) , | S2 hamı=everyone | V2 başa_düşsün=understand+IMPERATIVE .
      not: başa_düşsün > başa_düşmək @form-needed(IMPERATIVE) / başa_düşsin @vowel-harmony / başa_düşüm @verb-agrees
    story.1:
      say: S Tom=tom | R2 yeni=new restoranına=restaurant+his+DATIVE | O2 avadanlıq=equipment | V2 almaq=buy+INFINITIVE | L2 üçün=for>so-that | O furqonunu=van+his+ACCUSATIVE | V satır=sell .
    story.2:
      say: T ilk=first axşam=evening | P məhəllədə=neighborhood+in | S işıq=light>electricity | V olmur=be+not>exist+none .
    story.3:
      say: S cənab_Silva=mr-silva | O şamlar=candle+PLURAL | V gətirir=bring | L2 ki=so-that:ki , | S2 Tom=tom | O2 yemək=food | V2 bişirə=cook bilsin=can:bilmək .
    story.4:
      say: S küçədəki=street+on yeganə=only-adj işıqlı=bright pəncərə=window | T tezliklə=soon | O xeyli=much:xeyli adamın=person+GENITIVE>crowd marağını=curious:maraq | V cəlb_edir=attract .
    story.5:
      say: T ertəsi=next:ertəsi axşam=evening | O işıqları=light-lamp+PLURAL+ACCUSATIVE | S Tom=tom özü=self | V söndürür=turn-off .
  questions:
    - Tom nəyi satır? | Furqonunu. | Plitəsini. | Mənzilini.
    - İnsanları restorana nə cəlb edir? | Pəncərədəki işıq. | Yeməyin qoxusu. | Aşağı qiymətlər.

passing-it-on:
  title: Sözü çatdırmaq
  patterns:
    reporting-statements:
      name: Başqasının dediyini çatdırmaq
      shape:
        - S dedi ki , S V
        - S S+ın V+dığını dedi
      notes: that-clause-with(ki) reported-tense-stays subject-as-owner
      forms: reys gecikəcək → reysin gecikəcəyini
    question-inside:
      name: Cümlənin içində sual
      shape:
        - S+ın harada V+dığını V
        - S+ın C olub-olmadığını V
      notes: subject-as-owner indirect-question-with(olub-olmadığını)
      forms:
        - haradadır? → harada olduğunu
        - gəlib? → gəlib-gəlmədiyini
  sentences:
    reporting-statements.1:
      say: S Sara=sara | M2 çox=very | V2 yorulduğunu=exhausted:yorulmaq+PARTICIPLE+she@that-clause-with(-duğunu) | V dedi=say .
      clauses: 2=O
      also:
        - M2 V2 S V
        - S V M2 V2
      not: yorulduğunu > yorulmaq @that-clause-with(-duğunu) / yorulduğu @verb-takes-case(demək,ACCUSATIVE) / yoruldiyini @vowel-harmony
    reporting-statements.2:
      say: S ev_sahibi=landlord | R [ mənə=i+DATIVE ] | V dedi=tell | L2 [ ki=that-clause ] , | S2 işıq_pulu=electricity:işıq_pulu | R2 kirayə_haqqına=rent-noun+DATIVE | C2 daxildir=include:daxil+be@reported-tense-stays .
      clauses: 2=O
      also: (S R) V L2 , (S2 R2) C2
    reporting-statements.3:
      say: S Nina=nina | V deyir=say | L2 [ ki=that-clause@that-clause-with(ki) ] , | E2 [ onun=she+GENITIVE ] | O2 yerfındığına=peanut+DATIVE | S2 allergiyası=allergic:allergiya+POSSESSIVE | V2 var=exist>have .
      clauses: 2=O
      also: S V L2 , O2 E2 S2 V2
      not: deyir ki > deyir nə / deyir kim @that-clause-with(ki) / deyirəm ki @verb-agrees
    reporting-statements.4:
      say: S [ sən=you ] | R [ mənə=i+DATIVE ] | V demişdin=tell | L2 [ ki=that-clause ] , | S2 sous=sauce | C2 acılı=spicy | V2 deyil=not+COPULA@reported-tense-stays !
      clauses: 2=O
      also:
        - R S V L2 , S2 C2 V2
        - S V R L2 , S2 C2 V2
    reporting-statements.5:
      say: S aviaşirkət=airline | S2 reysin=flight+GENITIVE@subject-as-owner | V2 gecikəcəyini=late:gecikmək+FUTURE+PARTICIPLE@that-clause-with(-əcəyini) | V elan_etdi=announce .
      clauses: 2=O
      also: S2 V2 S V
      not: gecikəcəyini > gecikmək @that-clause-with(-əcəyini) / gecikəcəyi @verb-takes-case(elan_etmək,ACCUSATIVE) / gecikəcəyimi @subject-as-owner
    question-inside.1:
      say: S2 ən=most yaxın=near-adj aptekin=pharmacy+GENITIVE | P2 harada=where | V2 olduğunu=be+PARTICIPLE@subject-as-owner | V bilirsiniz=know+you:siz ?
      clauses: 2=O
      also: V S2 P2 V2
      not: olduğunu > olmaq / olduğumu @subject-as-owner / olduğu @verb-takes-case(bilmək,ACCUSATIVE)
    question-inside.2:
      say: S Mia=mia | S2 çatdırılmanın=delivery+GENITIVE | C2 pulsuz=free-of-charge | V2 olub-olmadığını=be+whether+PARTICIPLE@indirect-question-with(olub-olmadığını) | V soruşdu=ask .
      clauses: 2=O
      also:
        - S2 C2 V2 S V
        - S V S2 C2 V2
      not: olub-olmadığını > olsa / olur-olmur @indirect-question-with(olub-olmadığını) / olub-olmadığımı @subject-as-owner
    question-inside.3:
      say: S [ mən=i ] | S2 sığortanın=insurance+GENITIVE | M2 neçəyə=how-much:neçəyə | V2 başa_gəldiyini=cost+PARTICIPLE@subject-as-owner | V xatırlaya=remember bilmirəm=can:bilmək+not .
      clauses: 2=O
      also:
        - S2 M2 V2 S V
        - S V S2 M2 V2
    question-inside.4:
      say: S professor=professor | S2 eksperimentin=experiment+GENITIVE@subject-as-owner | M2 niyə=why | V2 uğursuz_olduğunu=fail+PARTICIPLE | V izah_etdi=explain .
      clauses: 2=O
      also:
        - S M2 S2 V2 V / S2 M2 V2 S V
        - S V S2 M2 V2
    question-inside.5:
      say: S2 bağlamamın=package+my+GENITIVE | V2 gəlib-gəlmədiyini=come+whether+PARTICIPLE>arrive+whether@indirect-question-with(gəlib-gəlmədiyini) | V yoxlaya=check bilərsiniz=can:bilmək+you:siz ?
      clauses: 2=O
      also: V S2 V2
      not: gəlib-gəlmədiyini > gəlsə / gəldi-gəlmədi @indirect-question-with(gəlib-gəlmədiyini) / gəlib-gəlmədiyimi @subject-as-owner
    story.1:
      say: S Leo=leo | R Toma=tom+DATIVE | V deyir=tell | L2 ki=that-clause , | T2 bu_axşam=tonight | S2 məşhur=famous bir=INDEFINITE restoran=restaurant>food tənqidçisi=critic | V2 gələcək=come .
      clauses: 2=O
    story.2:
      say: S Tom=tom | S2 tənqidçinin=critic+GENITIVE | C2 kim=who | V2 olduğunu=be+PARTICIPLE | V bilmir=know+not , | L3 ona_görə_də=so | R3 hər=every qonağa=guest+DATIVE | O3 pulsuz=free-of-charge desert=dessert | V3 verir=give>get .
      clauses: 2=O 3=main
    story.3:
      say: T gecəyarısı=midnight | S Leo=leo | V3 zəng_edib=call+CONVERB | S2 axşamın=evening+GENITIVE | M2 yaxşı=well | V2 keçib-keçmədiyini=pass+whether+PARTICIPLE>go+whether | V soruşur=ask .
      clauses: 2=O
    story.4:
      say: S hamı=everyone | C çox=very məmnun=delighted | V qaldı=remain>be , | L2 amma=but | S2 tənqidçi=critic | C2 hansı=which qonaq=guest | V2 idi=be+PAST ?
      clauses: 2=main
    story.5:
      say: X bağışla=sorry , | O tarixləri=date+PLURAL+ACCUSATIVE | V səhv_salmışam=confuse-mix-up+i , | S2 tənqidçi=critic | T2 sabah=tomorrow | V2 gələcək=come .
      clauses: 2=main
  questions:
    - Tom hər qonağa nə verir? | Desert. | Qəhvə. | Endirim.
    - Leo niyə üzr istəyir? | Günü səhv salıb. | Hesabı ödəməyi unudub. | Tomu yuxudan oyadıb.

at-work:
  title: İşdə
  patterns:
    asking-someone-to:
      name: Xahiş etmək və tapşırıq vermək
      shape:
        - S R+dan O V+mağı xahiş edir
        - S R+a dedi ki , O V+sın
      notes: ask-someone-with(-mağı) verb-takes-case(xahiş_etmək,ABLATIVE) demand-takes-form(IMPERATIVE)
    how-long-since:
      name: Nə qədər və nə vaxtdan bəri
      shape:
        - S T+dır ki , V+ır
        - S T+dan bəri V+ır
      notes: present-for-continuing since-with(bəri) duration-with(-dır)
      forms:
        - altı il → altı ildir
        - bağlanmaq → bağlanandan bəri
  sentences:
    asking-someone-to.1:
      say: S xanım_Novak=ms-novak | R Miadan=mia+ABLATIVE@verb-takes-case(xahiş_etmək,ABLATIVE) | O2 təqdimat=presentation | V2 hazırlamağı=prepare+INFINITIVE+ACCUSATIVE@ask-someone-with(-mağı) | V xahiş_etdi=ask-request .
      clauses: 2=O
      also: (S R O2-V2) V
      not: Miadan > Mianı / Miada / Mia @verb-takes-case(xahiş_etmək,ABLATIVE)
    asking-someone-to.2:
      say: S müdirim=boss+my | R [ mənə=i+DATIVE ] | O2 saytı=website+ACCUSATIVE | V2 yeniləməyi=update+INFINITIVE+ACCUSATIVE@ask-someone-with(-məyi) | V tapşırdı=tell-instruct .
      clauses: 2=O
      also: (S R O2-V2) V
      not: yeniləməyi > yeniləyirəm / yeniləməkdən @ask-someone-with(-məyi) / yeniləmağı @vowel-harmony
    asking-someone-to.3:
      say: S [ siz=you:siz+POLITE ] | V istəyirsiniz=want | L2 [ ki=that-clause ] , | S2 [ mən=i ] | P2 iclasda=meeting+in | V2 iştirak_edim=attend+IMPERATIVE@demand-takes-form(IMPERATIVE) ?
      clauses: 2=O
      also: S V L2 , P2 S2 V2
      not: iştirak_edim > iştirak_edirəm / iştirak_etdim @demand-takes-form(IMPERATIVE) / iştirak_etsin @verb-agrees
    asking-someone-to.4:
      say: S Ömər=omar | R şagirdlərinə=student:şagird+PLURAL+his+DATIVE | V dedi=tell>tell-instruct | L2 [ ki=that-clause ] , | O2 [ onun=he+GENITIVE ] | V2 sözünü_kəsməsinlər=interrupt+not+IMPERATIVE@demand-takes-form(IMPERATIVE) .
      clauses: 2=O
      also: R S V L2 , O2 V2
    asking-someone-to.5:
      say: X [ zəhmət_olmasa=please ] , | R onlardan=they+ABLATIVE | V xahiş_edin=ask-request+IMPERATIVE | L2 [ ki=that-clause ] , | O2 malları=goods+PLURAL+ACCUSATIVE | T2 bazar_ertəsi=monday | V2 çatdırsınlar=deliver+IMPERATIVE@demand-takes-form(IMPERATIVE) .
      clauses: 2=O
      also: (X , R / R , X ,) V L2 , (O2 T2) V2 / R V L2 , (O2 T2) V2 , X
    how-long-since.1:
      say: S Sara=sara | T altı=six ildir=year+for-duration@duration-with(-dir) | P bu=this klinikada=clinic+at | V işləyir=work@present-for-continuing .
      also: (S T P) V
      not: işləyir > işləyəcək / işlədi @present-for-continuing / işləyirəm @verb-agrees
    how-long-since.2:
      say: S [ siz=you:siz+POLITE ] | T neçə=how-many>how-long vaxtdır=time+for-duration@duration-with(-dır) | C jurnalistsiniz=journalist+be ?
      also:
        - T S C
        - T C S
    how-long-since.3:
      say: S [ biz=we ] | T çərşənbə_axşamından=tuesday+ABLATIVE [ bəri=since@since-with(bəri) ] | O qərarınızı=decision+your+ACCUSATIVE | V gözləyirik=wait@present-for-continuing .
      also: (S T O) V
      not: çərşənbə_axşamından bəri > çərşənbə_axşamı bəri / çərşənbə_axşamına bəri @postposition-takes-case(bəri,ABLATIVE) / bəri çərşənbə_axşamından @word-after-noun(bəri)
    how-long-since.4:
      say: S [ o=he ] , | S2 zavod=factory | V2 bağlanandan=close:bağlanmaq+CONVERB | L2 [ bəri=since@since-with(bəri) ] | C işsizdir=unemployed+be .
      also: S2 V2 L2 S , C
    how-long-since.5:
      say: S [ mən=i ] | T üç=three saatdır=hour+for-duration@duration-with(-dır) | O bu=this nəticələri=result+PLURAL+ACCUSATIVE | V təhlil_edirəm=analyze@present-for-continuing .
      also: (S T O) V
      not: saatdır > saatlardır @singular-after-number / saatdir @vowel-harmony / saatın @duration-with(-dır)
    story.1:
      say: S xanım_Novak=ms-novak | R Miadan=mia+ABLATIVE | R2 çörəkxana=bakery üçün=for | O2 loqo=logo | V2 hazırlamağı=prepare+INFINITIVE>design-verb | V xahiş_edir=ask-request .
      clauses: 2=O
    story.2:
      say: T bazar_ertəsindən=monday+ABLATIVE bəri=since | V çəkirəm=draw+i , | L2 amma=but>and | S2 bütün=all>every fikirlərim=idea+PLURAL+my | C2 faydasızdır=useless+be !
      clauses: 2=main
    story.3:
      say: S xanım_Novak=ms-novak | O on=ten rəsmi=drawing+ACCUSATIVE | V rədd_edir=reject , | L2 amma=but | O2 sadə=plain qəhvəyi=brown bir=INDEFINITE dairəyə=circle+DATIVE | V2 gözünü_zilləyir=stare .
      clauses: 2=main
    story.4:
      say: V istəyirəm=want+i | L2 ki=that-clause , | O2 bu=this möhtəşəm=magnificent peçenyeni=cookie+ACCUSATIVE | R2 çörəkçiyə=baker+DATIVE | V2 göndərəsiniz=send+you:siz .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V başını_tərpədir=nod | L2 və=and | O3 bu=this izi=mark+ACCUSATIVE | V3 qoyan=leave-behind+PARTICIPLE | R2 qəhvə=coffee fincanına=cup+DATIVE | M2 ürəyində=heart+in>secretly | V2 təşəkkür_edir=thank .
      clauses: 2=main 3=in-R2
  questions:
    - Loqo kimə lazımdır? | Çörəkçiyə. | Həkimə. | Bərbərə.
    - Qəhvəyi dairə nəyin izidir? | Qəhvə fincanının. | Sınıq qələmin. | Şokoladlı peçenyenin.

then-and-now:
  title: Keçmiş və bu gün
  patterns:
    past-habits:
      name: Keçmiş vərdişlərdən danışmaq
      shape: S əvvəllər O V+ardı
      notes: past-habit-with(-ardı) past-habit-with(-ırdı)
      forms:
        - çalmaq → çalardım, çalırdım
        - kilidləmək → kilidləməzdilər
    start-stop-become:
      name: Başlamaq, dayandırmaq və dəyişmək
      shape:
        - S V+mağa başlayır
        - S V+mağı dayandırır
        - S C olur
      notes: verb-takes-case(başlamaq,DATIVE) verb-takes-case(dayandırmaq,ACCUSATIVE) become-with(olmaq)
  sentences:
    past-habits.1:
      say: S [ mən=i ] | T [ əvvəllər=formerly ] | Tb hər=every gün=day | O fleyta=flute | V çalardım=play-music+HABITUAL+PAST@past-habit-with(-ardı) .
      also: (S T Tb) O V
      not: çalardım > çalaram / çalacağam @tense-matches-time / çalardı @verb-agrees
    past-habits.2:
      say: S cənab_Silva=mr-silva | T [ əvvəllər=formerly ] | M gəmilər=ship+PLURAL üçün=for | O mühərrik=engine | V layihələndirirdi=design-verb+IMPERFECT@past-habit-with(-irdi) .
      also: (S T M) O V
    past-habits.3:
      say: S [ biz=we ] | T [ əvvəllər=formerly ] | P şəlalənin=waterfall+GENITIVE yaxınlığında=near | V üzərdik=swim+HABITUAL+PAST@past-habit-with(-ərdi) .
      also: (S T P) V
      not: üzərdik > üzərik @tense-matches-time / üzardıq @vowel-harmony / üzərdilər @verb-agrees
    past-habits.4:
      say: S [ siz=you:siz+POLITE ] | T [ əvvəllər=formerly ] | O açıqca=postcard | V toplayırdınız=collect+IMPERFECT@past-habit-with(-ırdı) ?
      also: T S O V / S O V T
    past-habits.5:
      say: S valideynlərim=parent+PLURAL+my | T [ əvvəllər=formerly ] | O qapını=door+ACCUSATIVE | V kilidləməzdilər=lock+not+HABITUAL+PAST@past-habit-with(-məzdi) .
      also: (S T O) V
      not: kilidləməzdilər > kilidləməzlər @tense-matches-time / kilidləyərdilər deyil @negative-in-verb / kilidləməzdim @verb-agrees
    start-stop-become.1:
      say: S Mia=mia | P idman_zalına=gym+to | V getməyə=go+INFINITIVE+DATIVE başlayıb=start@verb-takes-case(başlamaq,DATIVE) .
      also:
        - P S V
        - Mia başlayıb idman zalına getməyə.
      not: getməyə > getmək / getməkdən / gedir @verb-takes-case(başlamaq,DATIVE)
    start-stop-become.2:
      say: S [ sizin=your:sizin ] qızınızın=daughter+GENITIVE gecə=night öskürəyi=cough:öskürək | V kəsilib=stop-doing:kəsilmək@start-stop-with(kəsilmək) ?
      also:
        - V S
        - gecə qızınızın öskürəyi kəsilib?
        - sizin qızınızın öskürəyi gecə kəsilib?
    start-stop-become.3:
      say: S Nina=nina | O2 universiteti=university+ACCUSATIVE | V2 bitirəndən=finish+CONVERB>graduation | L2 sonra=after | C tədqiqatçı=researcher | V olmaq=become@become-with(olmaq) istəyir=want .
      also: O2 V2 L2 S C V
      not: tədqiqatçı > tədqiqatçını / tədqiqatçıya / tədqiqatçıdır @complement-case(NOMINATIVE)
    start-stop-become.4:
      say: S [ mən=i ] | O [ üzümü=face+my+ACCUSATIVE ] | V qırxmağı=shave+ACCUSATIVE dayandırdım=stop-doing@start-stop-with(dayandırmaq) , | L2 çünki=because | O2 saqqal=beard | V2 [ saxlamaq=keep ] istəyirdim=want+i .
      also: O S V , L2 O2 V2 / O V , L2 S O2 V2
      not: qırxmağı > qırxmaq / qırxmağa / qırxıram @verb-takes-case(dayandırmaq,ACCUSATIVE)
    start-stop-become.5:
      say: P bu=this bölgədə=region+in | S iqlim=climate | M [ getdikcə=more:getdikcə ] | C [ daha=more ] quru=dry | V olur=become@become-with(olmaq) .
      also: (P S M) C V
    story.1:
      say: S cənab_Silva=mr-silva | T vaxtilə=once-formerly | M həyat_yoldaşı=wife:həyat_yoldaşı+his ilə=with | P fəvvarənin=fountain+GENITIVE yanında=next-to | V rəqs_edərdi=dance+HABITUAL+PAST .
    story.2:
      say: S2 yoldaşı=wife:yoldaş>she | V2 vəfat_edəndən=die:vəfat_etmək+CONVERB | L2 sonra=after | T daha=more>stop-doing | P ora=there:ora | V getmədi=go+not+he | L3 və=and | C3 tənha=lonely | V3 qaldı=remain>become .
      clauses: 3=main
    story.3:
      say: T bir=one bazar_günü=sunday | S Ömər=omar | O onu=he+ACCUSATIVE | P ora=there:ora | V aparır=take-somewhere | L2 və=and | O2 yoldaşının=wife:yoldaş+GENITIVE>her sevimli=favorite mahnısını=song+ACCUSATIVE | V2 çalmağa=play-music başlayır=start .
      clauses: 2=main
    story.4:
      say: S Ömərin=omar+GENITIVE balaca=small:balaca qızı=daughter | O cənab_Silvanın=mr-silva+GENITIVE əllərindən=hand+PLURAL+ABLATIVE | V tutur=hold>grab | L2 və=and | S2 onlar=they | V2 rəqs_edirlər=dance .
      clauses: 2=main
    story.5:
      say: S yoldaşım=wife:yoldaş+my da=also | O ayaqlarımı=foot+PLURAL+my | V tapdalayardı=step-verb:tapdalamaq+HABITUAL+PAST !
  questions:
    - Cənab Silva həyat yoldaşı ilə harada rəqs edərdi? | Fəvvarənin yanında. | Körpünün üstündə. | Öz bağlarında.
    - İndi cənab Silva ilə kim rəqs edir? | Ömərin qızı. | Ömərin həyat yoldaşı. | Ömərin anası.

the-news:
  title: Xəbərlər
  patterns:
    what-was-done:
      name: Nə edildiyini bildirmək
      shape: S V+ıldı
      notes: passive-with(-ıl) passive-with(-ın)
      forms:
        - tikmək → tikilmək
        - həbs etmək → həbs edilmək
        - zədələmək → zədələnmək
    people-in-general:
      name: Hamının etdiyindən danışmaq
      shape:
        - P O V+ırlar
        - O V+maq olmaz
      notes: people-in-general-with(-ırlar) people-in-general-with(insanlar)
  sentences:
    what-was-done.1:
      say: S köhnə=old körpü=bridge | M fırtınadan=storm+ABLATIVE>storm+by | V zədələndi=damage-verb+PASSIVE@passive-with(-n) .
      also: M S V
      not: zədələndi > zədələdi @passive-with(-n) / zədələldi @form-of-word(zədələmək,zədələnmək) / zədələndim @verb-agrees
    what-was-done.2:
      say: T dünən=yesterday | P sərhəddə=border+at | S iki=two kişi=man | V həbs_edildi=arrest+PASSIVE@passive-with(-il) .
      also: (T P S) V
    what-was-done.3:
      say: S kitabxana=library | T gələn=next il=year | V yenidən_tikiləcək=rebuild+PASSIVE+FUTURE@passive-with(-il) .
      also: T S V
      not: kitabxana > kitabxananı / kitabxananın / kitabxanadır @subject-case(NOMINATIVE)
    what-was-done.4:
      say: P mağarada=cave+in | S nadir=rare [ bir=INDEFINITE ] hörümçək=spider | V aşkar_edilib=discover+PASSIVE@passive-with(-il) .
      also:
        - S P V
        - bir mağarada nadir hörümçək aşkar edilib.
        - mağarada bir nadir hörümçək aşkar edilib.
        - nadir hörümçək bir mağarada aşkar edilib.
    what-was-done.5:
      say: S [ biz=we ] | M risklər=risk+PLURAL haqqında=about | V xəbərdar_edilmədik=warn:xəbərdar_etmək+PASSIVE+not@passive-with(-il) .
      also: M S V
      not: biz > bizi / bizə / bizim @subject-case(NOMINATIVE)
    people-in-general.1:
      say: P Hindistanda=india+in | O yeməyi=food+ACCUSATIVE | M çoxlu=many müxtəlif=different:müxtəlif ədviyyatla=spice+with | V bişirirlər=cook+people@people-in-general-with(-irlər) .
      also:
        - O P M V / P M O V
        - Hindistanda yeməyi müxtəlif ədviyyatla bişirirlər.
    people-in-general.2:
      say: S insanlar=people@people-in-general-with(insanlar) | O [ çox=very ] böyük=big>huge miqdarda=amount+in ərzaq=food:ərzaq | V israf_edirlər=waste .
      not: insanlar > insanları / insanların @subject-case(NOMINATIVE) / insanlər @vowel-harmony
    people-in-general.3:
      say: O hər=every başlığa=headline+DATIVE | V inanmaq=believe olmaz=may-allowed+not>should+not+one-general@people-in-general-with(-maq_olmaz) .
      also: olmaz hər başlığa inanmaq.
      not: inanmaq olmaz > inanır olmaz / inanırsan olmaz @verb-form-before(olmaz,INFINITIVE) / inanmaq olmazlar @impersonal-no-subject
    people-in-general.4:
      say: P burada=here | O toyu=wedding+ACCUSATIVE | T adətən=normally | M necə=how | V qeyd_edirlər=celebrate+people@people-in-general-with(-irlər) ?
      also:
        - (P O T) M V
        - (P T) M V O
    people-in-general.5:
      say: P sahilyanı=coastal kəndlərdə=village+PLURAL+in | T adətən=generally | O daha=more çox=much balıq=fish | V yeyirlər=eat+people@people-in-general-with(-irlər) .
      also:
        - T P O V
        - sahilyanı kəndlərdə adətən balıq daha çox yeyirlər.
      not: yeyirlər > yemək / yeyən @people-in-general-with(-irlər) / yeyirlar @vowel-harmony
    story.1:
      say: O Leonun=leo+GENITIVE iqtisadiyyat=economy haqqında=about ciddi=serious məqalələrini=article+PLURAL+ACCUSATIVE | T nadir_hallarda=rarely | V oxuyurlar=read+people .
    story.2:
      say: T bir_gün=one-day | S o=he , | O2 tutuquşunu=parrot+ACCUSATIVE | V2 xilas_etmək=rescue+INFINITIVE | L2 üçün=for>so-that | P ağaca=tree+DATIVE | V dırmaşır=climb | L3 və=and | V3 enə=descend bilmir=can:bilmək+not .
      clauses: 3=main
    story.3:
      say: S tutuquşu=parrot | P evinə=home+to | V uçur=fly , | S2 Leo=leo | L2 isə=whereas>but | E2@doer-before-verb yanğınsöndürənlər=firefighter+PLURAL tərəfindən=by | V2 xilas_edilir=rescue+PASSIVE .
      clauses: 2=main
    story.4:
      say: T ertəsi=next:ertəsi səhər=morning | S onun=his şəkli=photo | P bütün=all>every qəzetlərdə=newspaper+PLURAL+in | V çap_edilir=print+PASSIVE .
    story.5:
      say: T on=ten ildən=year+ABLATIVE sonra=after , | X nəhayət=finally , | C məşhur=famous>celebrity | V oldum=become+i>be+i !
  questions:
    - Leonun məqalələri nə haqqındadır? | İqtisadiyyat haqqında. | Vəhşi heyvanlar haqqında. | Məşhur adamlar haqqında.
    - Tutuquşuna nə olur? | Evinə uçur. | Yanğınsöndürənlər onu tuturlar. | Ağacda qalır.

guessing:
  title: Ehtimallar
  patterns:
    what-may-be:
      name: Mümkün olanı bildirmək
      shape:
        - S V+a bilər
        - S V+maya bilər
      notes: possibility-with(-a_bilər) one-verb-changes
      forms:
        - olmaq → ola bilər
        - çatmaq → çatmaya bilərik
    must-or-seems:
      name: Güman və təəssürat
      shape:
        - yəqin ki , S V
        - S C görünür
      notes: deduction-with(yəqin) seeming-with(görünmək)
  sentences:
    what-may-be.1:
      say: S açarlar=key+PLURAL | P [ sənin=your ] bel_çantanda=backpack+your+in | V ola=be bilər=may:bilmək@possibility-with(-a_bilər) .
      also:
        - P V S
        - P S V
      not: ola bilər > olur bilər / olmaq bilər @possibility-with(-a_bilər) / bilər ola @word-before-word(ola,bilər)
    what-may-be.2:
      say: E sizdə=you:siz+LOCATIVE | S yüngül=mild infeksiya=infection | V ola=be>have bilər=may:bilmək@possibility-with(-a_bilər) .
      also:
        - S V E
        - S E V
      not: bilər > bilərsiniz / bilərəm @verb-agrees / bilmək @possibility-with(-a_bilər)
    what-may-be.3:
      say: T bu_axşam=tonight | S çovğun=snowstorm | V ola=be>exist bilər=may:bilmək@possibility-with(-a_bilər) .
      also: S (T V)
      not: ola bilər > var bilər / olacaq bilər @possibility-with(ola_bilər) / bilər ola @word-before-word(ola,bilər)
    what-may-be.4:
      say: O o=that göbələkləri=mushroom+PLURAL+ACCUSATIVE | V yeməyin=eat+not+IMPERATIVE , | L2 [ çünki=because ] | S2 [ onlar=they ] | C2 zəhərli=poisonous | V2 ola=be bilər=may:bilmək@possibility-with(-a_bilər) .
      also: V O , L2 S2 C2 V2
    what-may-be.5:
      say: S [ biz=we ] | T gün_batana=sunset:gün_batmaq qədər=until>before | P limana=harbor+to | V çatmaya=reach+not bilərik=may:bilmək@possibility-with(-maya_bilər) .
      also: (S T P) V
    must-or-seems.1:
      say: X yəqin=must-deduction@deduction-with(yəqin) [ ki=PARTICLE ] , | S [ siz=you:siz+POLITE ] | O qızınızla=daughter+your+with | M çox=very | V fəxr_edirsiniz=proud:fəxr_etmək .
      also:
        - X , (S O) M V / X , S M O V / S , X , O M V / S O , X , M V
        - siz qızınızla çox fəxr edirsiniz, yəqin.
    must-or-seems.2:
      say: S xanım_Novak=ms-novak | M [ mənim=my ] irəliləyişimdən=progress+my+ABLATIVE | C razı=satisfied | V görünür=seem@seeming-with(görünmək) .
      also: M S C V
      not: görünür > görür / baxır @seeming-with(görünmək) / görünürəm @verb-agrees
    must-or-seems.3:
      say: X yəqin=must-deduction@deduction-with(yəqin) [ ki=PARTICLE ] , | P bu=this hesablamalarda=calculation+PLURAL+in | S səhv=mistake | V var=exist .
      also:
        - P , X , S V
        - bu hesablamalarda səhv var, yəqin.
        - X , S V P
      not: yəqin ki > ki yəqin / yəqin nə @fixed-expression(yəqin_ki) / yəqin kı @word-never-changes(ki)
    must-or-seems.4:
      say: P bu=this oteldə=hotel+at | S qiymətlər=price+PLURAL | C münasib=reasonable | V görünür=seem@seeming-with(görünmək) .
      also: S P C V
      not: münasib görünür > münasib görür / münasib baxır @seeming-with(görünmək) / münasiblər görünür @word-never-changes(münasib)
    must-or-seems.5:
      say: S bu=this qolbaq=bracelet | C çox=very ucuzdur=cheap+be , | L2 [ deməli=so:deməli ] , | X2 yəqin=must-deduction@deduction-with(yəqin) [ ki=PARTICLE ] , | C2 saxtadır=fake+be .
      clauses: 2=main
      also:
        - S C , L2 , C2 ~X2
        - bu qolbaq çox ucuzdur, deməli, saxtadır, yəqin.
    story.1:
      say: S Sara=sara | P evə=home+to | V gəlir=come | L2 və=and | P2 masanın=table+GENITIVE üstündə=on | O2 qəribə=strange , qara=black bir=INDEFINITE əşya=object | V2 görür=see>find .
      clauses: 2=main
    story.2:
      say: V düşünür=think+she | L2 ki=that-clause , | S2 bu=this>it , | M2 Ömərin=omar+GENITIVE vulkanlar=volcano+PLURAL haqqında=about dərsi=lesson üçün=for | C2 daş=rock | V2 ola=be bilər=may:bilmək .
      clauses: 2=O
    story.3:
      say: X yəqin=must-deduction , | E bunun=this+GENITIVE | S bir=one milyon=million yaşı=year:yaş>year+old | V var=exist>be !
    story.4:
      say: S Ömər=omar | C pərt=embarrassed | V görünür=seem | L2 və=and | M2 yavaşca=quietly | P2 onun=it+GENITIVE üstünə=on:üstünə | O2 şam=candle | V2 qoyur=put .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O onu=he+ACCUSATIVE | V öpür=kiss | L2 və=and | M2 cəsarətlə=bravely | O2 ad_günü=birthday tortundan=cake+ABLATIVE bir=one tikə=piece | V2 yeyir=eat .
      clauses: 2=main
  questions:
    - Sara əşyanın nə olduğunu düşünür? | Daş. | Papaq. | Oyuncaq.
    - Bu əşya əslində nədir? | Tort. | Lampa. | Çörək.

obstacles:
  title: Maneələr
  patterns:
    too-or-enough:
      name: Həddindən artıq və kifayət qədər
      shape:
        - S M üçün həddindən artıq C+dır
        - S V+maq üçün kifayət qədər C+dır
      notes: too-much-with(həddindən_artıq) enough-with(kifayət_qədər)
    against-expectation:
      name: Gözlənilənin əksini bildirmək
      shape:
        - S V+sa da , S V
        - S V+masına baxmayaraq , S V
      notes: although-with(-sa_da) clause-before-main
      forms:
        - olmaq → olsa da
        - etmək → etsə də
  sentences:
    too-or-enough.1:
      say: S bu=this küçə=street | M avtobus=bus üçün=for | C həddindən_artıq=too@too-much-with(həddindən_artıq) dardır=narrow+be .
      also:
        - M S C / S C M
        - bu küçə avtobusa həddindən artıq dardır.
      not: avtobus üçün > üçün avtobus @word-after-noun(üçün) / avtobusa üçün / avtobusdan üçün @postposition-takes-case(üçün,NOMINATIVE)
    too-or-enough.2:
      say: S bıçaq=knife | O2 ananası=pineapple+ACCUSATIVE | V2 kəsmək=cut+INFINITIVE | L2 üçün=for | C kifayət_qədər=enough@enough-with(kifayət_qədər) iti=sharp | V deyil=not+COPULA .
      also: O2 V2 L2 S C V / S C V O2 V2 L2
      not: kifayət_qədər iti deyil > iti kifayət_qədər deyil @word-before-word(kifayət_qədər,iti) / kifayət_qədər iti yoxdur @word-for-this-sense(deyil,yoxdur) / qədər iti deyil @enough-with(kifayət_qədər)
    too-or-enough.3:
      say: E [ mənim=i+GENITIVE ] | O2 şahmat=chess | V2 oynamaq=play+INFINITIVE | L2 üçün=for | M kifayət_qədər=enough@enough-with(kifayət_qədər) | S səbrim=patience+POSSESSIVE | V yoxdur=not+exist:yox>not+have .
      also:
        - (E O2-V2-L2) (M S) V
        - E M S V O2 V2 L2
        - (E O2-V2-L2) S V ~M
    too-or-enough.4:
      say: P okeanda=ocean+in | S həddindən_artıq=too@too-much-with(həddindən_artıq) [ çox=much ] plastik=plastic | V var=exist .
      also:
        - S V P
        - okeanda plastik həddindən artıq çox var.
      not: həddindən_artıq > həddinə_artıq / həddini_artıq / həddində_artıq @fixed-expression(həddindən_artıq)
    too-or-enough.5:
      say: S oğlunuz=son+your | M2 tək=alone | V2 səyahət_etmək=travel+INFINITIVE | L2 üçün=for | C kifayət_qədər=enough@enough-with(kifayət_qədər) böyükdür=big+be>old+be ?
      also:
        - M2 V2 L2 S C
        - S C M2 V2 L2
    against-expectation.1:
      say: S2 cığır=path | C2 dik=steep | V2 olsa=be+CONDITIONAL da=although:da@although-with(-sa_da) , | S [ biz=we ] | P zirvəyə=summit+to>top | V çatdıq=reach .
      also:
        - S , S2 C2 V2 , P V / S P V , S2 C2 V2
        - S2 C2 V2 , P S V
      not: olsa da > olsa də @vowel-harmony / olmaq da / olan da @although-with(-sa_da)
    against-expectation.2:
      say: S2 [ o=she ] , | C2 istedadlı=talented | V2 olsa=be+CONDITIONAL da=although:da@although-with(-sa_da) , | O özünə=self+DATIVE>confidence | M çox=much | V inanmır=believe+not>confidence+not .
      also: S2 , C2 V2 , M O V / C2 V2 , S2 O M V / C2 V2 , S2 , M O V / S2 O M V , C2 V2
    against-expectation.3:
      say: T2 tez-tez=often | C2 gərgin=stressful | V2 olsa=be+CONDITIONAL da=although:da@although-with(-sa_da) , | S [ mən=i ] | O peşəmi=profession+my+ACCUSATIVE | V sevirəm=love .
      also:
        - S O V , T2 C2 V2 / S O , T2 C2 V2 , V / S , T2 C2 V2 , O V
        - T2 C2 V2 , O S V
      not: olsa da > olsa də @vowel-harmony / olmaq da / olsa baxmayaraq @although-with(-sa_da)
    against-expectation.4:
      say: S [ onlar=they ] | T2 tez-tez=often | V2 mübahisə_etsələr=argue+CONDITIONAL də=although:də@although-with(-sə_də) , | O bir-birinə=each-other+DATIVE | V hörmət_edirlər=respect-verb .
      also: T2 V2 , S O V / S O V , T2 V2
      not: mübahisə_etsələr də > mübahisə_etsələr da @vowel-harmony / mübahisə_etmək də @although-with(-sə_də) / mübahisə_etsəm də @verb-agrees
    against-expectation.5:
      say: P2 başımda=head+my+on>wear+i | S2 dəbilqə=helmet | V2 olsa=be+CONDITIONAL da=although:da@although-with(-sa_da) , | S [ o=he ] | O məni=i+ACCUSATIVE | V tanıdı=recognize .
      also:
        - S , P2 S2 V2 , O V / S O V , P2 S2 V2 / S O , P2 S2 V2 , V / S2 P2 V2 , S O V
        - P2 S2 V2 , O S V
    story.1:
      say: S Tomun=tom+GENITIVE restoranı=restaurant | M Ninanın=nina+GENITIVE ad_günü=birthday qonaqlığı=party üçün=for | C həddindən_artıq=too kiçikdir=small+be .
    story.2:
      say: R2 hamı=everyone üçün=for | S2 kifayət_qədər=enough yeməyi=food+his | V2 olsa=be>have da=although:da , | S cəmi=only:cəmi on_iki=twelve stulu=chair+his | V var=exist>have .
    story.3:
      say: S cənab_Silva=mr-silva | O2 gur=loud:gur musiqiyə=music+DATIVE | V2 nifrət_etsə=hate də=although:də , | M səxavətlə=generously | O öz=own>his bağını=garden+ACCUSATIVE | V təklif_edir=offer .
    story.4:
      say: T gecəyarısı=midnight | S tələbələr=student+PLURAL | M yorğunluqdan=fatigue+ABLATIVE>too+tired | V rəqs_edə=dance bilmirlər=can:bilmək+not | L2 və=and | S2 musiqi=music | V2 dayanır=stop .
      clauses: 2=main
    story.5:
      say: X zəhmət_olmasa=please , | O bircə=only:bircə+one mahnı=song da=also>more | V qoyun=put+IMPERATIVE , | M2 bir_az=a-little da=also>and bərkdən=loudly | V2 olsun=be+IMPERATIVE !
      clauses: 2=main
  questions:
    - Tomda nə çatışmır? | Stul. | Yemək. | Boşqab.
    - Gecəyarısı kim yenə musiqi istəyir? | Cənab Silva. | Nina. | Tələbələr.
