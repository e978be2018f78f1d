emphasis:
  title: Vurgu
  patterns:
    singling-out:
      name: Bir kişiyi ya da şeyi öne çıkarma
      shape:
        - … V+en C+di
        - … V+en şey C+dir
      notes: single-out-with(-en) focus-last
      forms:
        - Nina buldu → bulan Nina'ydı
        - siz rahatlattınız → rahatlatan sizdiniz
    leading-up:
      name: Sözü asıl noktaya getirme
      shape:
        - … V+diğim şey , C
        - … V+en şey , C
      notes: lead-up-with(şey) relative-before-noun focus-last
      forms:
        - istiyorum → istediğim şey
        - endişelendiriyor → endişelendiren şey
  sentences:
    singling-out.1:
      say: O2 fosili=fossil | P2 eski=old köprünün=bridge+of yakınında=near | V2@verb-last bulan=find+PARTICIPLE@single-out-with(-an) | C@focus-last Nina'ydı=nina+be+PAST .
      clauses: 2=S
      also:
        - P2 O2 V2 C
        - C (O2 P2) V2
      not: bulan > bulduğu @word-for-this-sense(bulan,bulduğu) / buldu / bulmak @single-out-with(-an)
    singling-out.2:
      say: O2 bu=this tasarımı=design | C2 bu_kadar=so-degree:bu_kadar güzel=beautiful | V2 kılan=make:kılmak+PARTICIPLE@single-out-with(-an_şey) | S [ şey=thing ] | C@focus-last sadeliğidir=simplicity+its+be .
      clauses: 2=in-S
      also: C O2 C2 V2 S
      not: kılan > kıldığı @word-for-this-sense(kılan,kıldığı) / kılar / kılmak @single-out-with(-an_şey)
    singling-out.3:
      say: O3 stüdyoyu=studio | V3 kapatmak=close | V3b istediğimde=want+when-link+i | O2 beni=i | V2@verb-last rahatlatan=reassure:rahatlatmak+PARTICIPLE@single-out-with(-an) | C@focus-last sizdiniz=you:siz+be+PAST .
      clauses: 2=S 3=under-2
      also:
        - O2 O3 V3 V3b V2 C
        - C O3 V3 V3b O2 V2
        - O2 V2 C O3 V3 V3b
        - O3 V3 V3b C O2 V2
      not: sizdiniz > sizdi @verb-agrees / sizsinizdi @word-before-word(-di,-niz) / sizdınız @vowel-harmony
    singling-out.4:
      say: P2 büyük=large bir=INDEFINITE projede=project+in | T2 ilk_kez=first-time | V2 iş_birliği=collaborate yaptığımız=collaborate+PART+PARTICIPLE+we@single-out-with(-dığımız_yer) | S yer=place | C@focus-last Tokyo'ydu=tokyo+be+PAST .
      clauses: 2=in-S
      also:
        - T2 P2 V2 S C
        - C (P2 T2) V2 S
    singling-out.5:
      say: O2 iş_arkadaşlarını=colleague+PLURAL+his | V2@verb-last gücendiren=offend+PARTICIPLE@single-out-with(-en) , | C eleştirileri=criticism+PLURAL+his | X değil=not+be , | Cb@focus-last alaycılığı=sarcasm+his+be .
      clauses: 2=S
      also:
        - O2 V2 Cb , C X
        - C X , Cb O2 V2
    leading-up.1:
      say: S2 ihtiyacım=need+my>need+i | V2 olan=be+PARTICIPLE>need | S [ şey=thing>what@lead-up-with(şey) ] , | C@focus-last havalandırması=ventilation+its iyi=good , geniş=spacious bir=INDEFINITE oda=room+be .
      clauses: 2=in-S
      also:
        - C S2 V2 S
        - ihtiyacım olan şey geniş, havalandırması iyi bir oda.
        - ihtiyacım, iyi havalandırması olan geniş bir oda.
        - ihtiyacım, havalandırması iyi olan geniş bir oda.
      not: olan > var / olmak @relative-by-verb-form(olan) / olduğum @word-for-this-sense(olan,olduğum)
    leading-up.2:
      say: P2 Nina'da=nina+in | M2 en=most [ çok=much ] | V2 hayran=admire olduğumuz=admire+PART+PARTICIPLE+we | S [ şey=thing>what@lead-up-with(şey) ] , | C@focus-last zor=difficult dönemlerdeki=times-period+PLURAL+in dayanıklılığı=resilience+her+be .
      clauses: 2=in-S
      also: C P2 M2 V2 S
      not: olduğumuz > olan @word-for-this-sense(olduğumuz,olan) / oluyoruz / olduk @relative-by-verb-form(-duğumuz)
    leading-up.3:
      say: O2 araştırmacıları=researcher+PLURAL | V2 endişelendiren=worry-someone+PARTICIPLE | S [ şey=thing>what@lead-up-with(şey) ] , | C@focus-last nehirlerimizdeki=river+PLURAL+our+in biyolojik_çeşitlilik=biodiversity kaybı=loss+be .
      clauses: 2=in-S
      also: C O2 V2 S
    leading-up.4:
      say: T2 sıkıcı=tedious bir=INDEFINITE toplantıdan=meeting+from sonra=after | V2 tek=only-adj>all istediğim=want+PARTICIPLE+i@lead-up-with(tek_istediğim) | S [ şey=thing>all ] , | C@focus-last ferahlatıcı=refreshing bir=INDEFINITE yürüyüş=walk-noun+be .
      clauses: 2=in-S
      also:
        - V2 S , T2 C
        - sıkıcı bir toplantıdan sonra istediğim tek şey ferahlatıcı bir yürüyüş.
        - C T2 V2 S
        - istediğim tek şey, sıkıcı bir toplantıdan sonra ferahlatıcı bir yürüyüş.
      not: istediğim > isteyen @word-for-this-sense(istediğim,isteyen) / istemek @relative-by-verb-form(-diğim) / istedikim @form-of-word(-dik,-diğim)
    leading-up.5:
      say: T2 önce=first-adv | V2 yapmanız=do+VERBAL_NOUN+you | V2b gereken=should:gerekmek+PARTICIPLE | S [ şey=thing>what@lead-up-with(şey) ] , | O3 mutfaktaki=kitchen+in her=every cihazın=appliance+of | V3@focus-last fişini_çekmek=unplug+be .
      clauses: 2=in-S 3=C
      also:
        - V2 V2b S , T2 O3 V3
        - O3 V3 , T2 V2 V2b S
    story.1:
      say: S Bay_Silva=mr-silva | T her=every sabah=morning | P2 bahçesinden=garden+his+from | S2 bir=one fidenin=seedling+GENITIVE daha=more>other | V2 kaybolduğunu=disappear+that-clause | V görüyordu=see>discover .
      clauses: 2=O
    story.2:
      say: X@comment-first eminim=certain+be+i | O2 sebzelerimi=vegetable+PLURAL+my | V2@verb-last mahveden=destroy+PARTICIPLE | C@focus-last sizin=your:sizin köpeğiniz=dog+your+be .
      clauses: 2=S
    story.3:
      say: S Tom=tom , | O2 serin=chilly bir=INDEFINITE geceyi=night | M3 onunla=he+with birlikte=together | O3 bahçeyi=garden | V3 gözetleyerek=watch:gözetlemek+CONVERB | V2 geçirmeye=spend-time | M isteksizce=reluctantly | V razı=agree-consent oldu=agree-consent+PART .
      clauses: 2=O 3=under-2
    story.4:
      say: T2 gece_yarısı=midnight | V2 gördükleri=see+PARTICIPLE+they | S şey=thing>what , | P3 marullara=lettuce+PLURAL+to doğru=toward | V3 uygun_adım_yürüyen=march-verb+PARTICIPLE | C bir=INDEFINITE salyangoz=snail ordusuydu=army+be+PAST .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T ertesi=next:ertesi gün=day | R köpeğe=dog+to | S resmî=formal bir=INDEFINITE özür=apology ve=and kocaman=enormous bir=INDEFINITE kemik=bone | V sunuldu=offer:sunmak+PASSIVE>receive .
  questions:
    - Sebzeleri ne mahvediyordu? | Salyangozlar. | Güvercinler. | Tom'un köpeği.
    - Köpeğe özrün yanında ne sunuldu? | Bir kemik. | Bir top. | Bir battaniye.

whatever-happens:
  title: Ne olursa olsun
  patterns:
    no-matter-how:
      name: Derecenin fark etmediğini söyleme
      shape: ne kadar … V+rse V+sin , S V
      notes: no-matter-with(ne_kadar_…_-se_…_-sin) clause-before-main
      forms:
        - o → olursa olsun
        - sen → olursan ol
        - biz → olursak olalım
        - siz → olursanız olun
    covering-every-case:
      name: Bütün olasılıkları kapsama
      shape:
        - ne V+rse V+sin , S V
        - V+se de V+mese de S V
      notes: no-matter-with(ne_olursa_olsun) whether-or-not-with(-se_de_…_-mese_de)
      forms:
        - nereye → nereye giderse gitsin
        - hangi → hangisini seçerseniz seçin
        - beğenmek → beğensek de beğenmesek de
  sentences:
    no-matter-how.1:
      say: S Sara=sara | C2 ne_kadar=how-much>how yorgun=tired | V2 olursa=be+if olsun=be+OPTATIVE>no-matter@no-matter-with(olursa_olsun) | R hastalarına=patient+PLURAL+her+to karşı=against>with | T her_zaman=always | C naziktir=tactful+be .
      also:
        - (S C2-V2) (R T) C
        - S (R T) C , C2 V2
      not: olursa olsun > olsun olursa @word-before-word(olursa,olsun) / olursa olur / olur olsun @fixed-pair(olursa,olsun)
    no-matter-how.2:
      say: O2 beni=i | M2 ne_kadar=how-much>how+much | V2 pohpohlarsan=flatter+if+you pohpohla=flatter+IMPERATIVE>no-matter@no-matter-with(pohpohlarsan_pohpohla) , | O arabamı=car+my | R [ sana=you+to ] | V ödünç=lend vermeyeceğim=lend+PART+not+FUTURE+i .
      also:
        - (O2 M2) V2 , (O R) V
        - (O R) V , O2 M2 V2
        - O2 M2 V2 , (O V R / R V O)
      not: pohpohla > pohpohlasın / pohpohlayalım @verb-agrees / pohpohlamak @form-needed(IMPERATIVE)
    no-matter-how.3:
      say: O2 balkonu=balcony | T2 ne_kadar=how-much>how [ sık=often:sık ] | V2 temizlersek=clean-verb+if+we temizleyelim=clean-verb+OPTATIVE+we>no-matter@no-matter-with(temizlersek_temizleyelim) , | S güvercinler=pigeon+PLURAL | T hep=always:hep | V geri=back>return geliyor=come>return .
      also:
        - (O2-T2-V2 S) T V
        - S T V , O2 T2 V2
        - T2 V2 O2 , S T V
      not: temizleyelim > temizlesin / temizle @verb-agrees / temizleriz @form-needed(OPTATIVE)
    no-matter-how.4:
      say: S [ bir=INDEFINITE ] gazeteci=journalist , | P2 kulağa=ear+to>sound-verb | C2 ne_kadar=how-much>how inandırıcı=plausible:inandırıcı | V2 gelirse=come+if>sound-verb gelsin=come+OPTATIVE>no-matter@no-matter-with(gelirse_gelsin) | O her=every söylentiyi=rumor | V kontrol=check etmelidir=check+PART+must .
      also:
        - (S P2-C2-V2 O) V
        - S O V , P2 C2 V2
    no-matter-how.5:
      say: S2 görev=task | C2 ne_kadar=how-much>how göz_korkutucu=daunting | V2 görünürse=seem+if görünsün=seem+OPTATIVE>no-matter@no-matter-with(görünürse_görünsün) , | S bu=this kadınlar=woman+PLURAL | O [ onu=it ] | V bitirecek=finish+FUTURE .
      also:
        - S , S2 C2 V2 O V
        - S2 C2 V2 , O S V
        - S O V , S2 C2 V2
    covering-every-case.1:
      say: P2 işte=work-noun+at | S2 ne=what>whatever | V2 olursa=happen+if olsun=happen+OPTATIVE@no-matter-with(ne_olursa_olsun) | R bana=i+to | T her_zaman=always | V içini_dökebilirsin=confide+can+you .
      also:
        - P2 S2 V2 T (R V)
        - (R T) V , P2 S2 V2
        - R , P2 S2 V2 , T V
        - P2 S2 V2 R V T
      not: olursa olsun > olsun olursa / olur olsun / olursa ol @fixed-expression(ne_olursa_olsun)
    covering-every-case.2:
      say: O2 bu=this dâhiyane=ingenious mekanizmayı=mechanism | S2 [ her=every>whoever ] kim=who>whoever | V2 tasarladıysa=design-verb+PAST+if@no-matter-with(kim_…_-dıysa) | M saatler=clock+PLURAL hakkında=about | O çok=much şey=thing | V biliyormuş=know+EVIDENTIAL .
      clauses: 2=S
      also: S2 (O2 V2) M O V
    covering-every-case.3:
      say: O2 sonucu=result | V2 beğensek=like:beğenmek+CONDITIONAL+we de=also>whether beğenmesek=like:beğenmek+not+CONDITIONAL+we de=also>or@whether-or-not-with(-sek_de_…_-mesek_de) | O faturayı=invoice | V ödemek=pay | Vb zorundayız=must+we .
      also:
        - O (O2-V2 V-Vb)
        - sonucu beğenmesek de beğensek de faturayı ödemek zorundayız.
        - sonucu beğensek beğenmesek faturayı ödemek zorundayız.
      not: beğenmesek > beğenmiyoruz / değil / hayır @whether-or-not-with(-sek_de_…_-mesek_de)
    covering-every-case.4:
      say: S Mia=mia | P2 nereye=where-to>wherever | V2 giderse=go+if gitsin=go+OPTATIVE@no-matter-with(nereye_giderse_gitsin) | P yanına=side:yan+her+to>take | O [ bir=INDEFINITE ] eskiz_defteri=sketchbook ve=and birkaç=a-few kalem=pencil | V alır=take .
      also:
        - (S P2-V2) (P O) V
        - S P O V , P2 V2
        - Mia nereye giderse gitsin yanına birkaç kalem ve bir eskiz defteri alır.
        - nereye giderse gitsin Mia yanına birkaç kalem ve bir eskiz defteri alır.
      not: gitsin > git / gidelim @verb-agrees / gitmek @form-needed(OPTATIVE)
    covering-every-case.5:
      say: O2 hangi=which>whichever güzergâhı=itinerary | V2 seçerseniz=choose+if+you seçin=choose+IMPERATIVE@no-matter-with(seçerseniz_seçin) | P yarımadada=peninsula+at | O iki=two gece=night | V geçireceksiniz=spend-time+FUTURE+you .
      also:
        - O2 V2 O P V
        - (P O) V , O2 V2
      not: seçin > seçsin / seç / seçelim @verb-agrees
    story.1:
      say: S Omar=omar | R kızına=daughter+his+to , | S3 ne=what>whatever | V3 olursa=happen+if olsun=happen+OPTATIVE | P2 partisinde=party+her+at | O2 gitar=guitar | V2 çalacağına=play-music+FUTURE+that-clause+he | V söz=promise verdi=promise+PART .
      clauses: 2=O 3=under-2
    story.2:
      say: T o=that gün=day | M2 ne_kadar=how-much>how+hard-adv | V2 ararsa=search+if arasın=search+OPTATIVE>no-matter | O gitarını=guitar+his | V bulamadı=find+can+not+he .
    story.3:
      say: S2 çalgın=instrument+your | V2 olsa=be+CONDITIONAL>have da=also>whether olmasa=be+not+CONDITIONAL da=also>or | S on=ten çocuk=child | O konser=concert | V bekliyor=expect .
    story.4:
      say: S Omar=omar>he | O tencereleri=pot+PLURAL ve=and tahta=wooden kaşıkları=spoon+PLURAL | V dağıttı=hand-out ; | S2 doğaçlama=spontaneous konser=concert | O2 olağanüstü=phenomenal bir=INDEFINITE başarı=success | V2 kazandı=win>be .
      clauses: 2=main
    story.5:
      say: S bu=this>that , | P2 senin=your tencerelerinden=pot+PLURAL+your+from | T2 bugüne=today+to>ever kadar=until>ever | V2 çıkan=exit+PARTICIPLE>come+out | C en=most iyi=good şey=thing+be .
      clauses: 2=in-C
  questions:
    - Omar'ın sorunu neydi? | Gitarını kaybetmişti. | Elini incitmişti. | Şarkıları unutmuştu.
    - Çocuklar tencerelerle ne yaptı? | Müzik yaptılar. | Çorba pişirdiler. | Kule yaptılar.

hindsight:
  title: Geriye bakınca
  patterns:
    another-present:
      name: Farklı bir geçmişin bugünü nasıl değiştireceğini hayal etme
      shape: S V+seydi şimdi C olurdu
      notes: mixed-condition unreal-past-with(-seydi) unreal-result-with(olurdu)
      forms:
        - bitirmek → bitirseydi, bitirmiş olsaydı
        - olmak → olurdu, olmazdı
    deducing-the-past:
      name: Ne olduğuna dair çıkarım yapma
      shape:
        - S V+miş olmalı
        - S V+miş olabilir
        - S V+miş olamaz
      notes: past-deduction-with(-miş_olmalı) possibility-with(-miş_olabilir) one-verb-changes
      forms: yemek → yemiş olmalı, yemiş olabilir, yemiş olamaz
  sentences:
    another-present.1:
      say: T2 dün_gece=last-night | O2 telefonumu=phone+my | V2 şarj=charge-battery etseydim=charge-battery+PART+if+PAST+i | T şimdi=now | C kaybolmuş=lost | V olmazdık=be+not+we@mixed-condition .
      also:
        - O2 T2 V2 T C V
        - T C V , (T2 O2) V2
        - (T2 O2) V2 C V T
      not: olmazdık > değiliz / olmadık / olmayacağız @mixed-condition
    another-present.2:
      say: O2 daha=more iyi=good ayakkabılar=shoe+PLURAL | V2 giyseydin=wear+if+PAST+you | T şimdi=now | S ayakların=foot+PLURAL+your>you | C su_toplamış=blister:su_toplamak | V olmazdı=be+not>have+not@mixed-condition .
      also:
        - O2 V2 S (T C-V)
        - (T S) C V , O2 V2
      not: giyseydin > giyersen / giydin / giyeceksen @unreal-past-with(-seydi)
    another-present.3:
      say: O2 çıraklığını=apprenticeship+his | V2 bitirseydi=finish+if+PAST+he | T bugün=today | C [ bir=INDEFINITE ] marangoz=carpenter | V olurdu=be+he@mixed-condition .
      also:
        - T C V , O2 V2
        - O2 V2 C V T
        - T , O2 V2 C V
      not: olurdu > oldu / olacak / oluyor @mixed-condition
    another-present.4:
      say: O2 miraslarını=inheritance+their | V2 çarçur=squander etmeselerdi=squander+PART+not+if+PAST+they | S meyve_bahçesi=orchard | T hâlâ=still | C onların=their>they+own-verb | V olurdu=be>own-verb@mixed-condition .
      also:
        - O2 V2 T S C V
        - S T C V , O2 V2
        - S , O2 V2 T C V
    another-present.5:
      say: S2 anne_babası=parent+her | M2 bu_kadar=so-degree:bu_kadar [ çok=much ] | V2 fedakârlık=sacrifice-verb yapmasaydı=sacrifice-verb+PART+not+if+PAST | S Sara=sara | T bugün=today | C doktor=doctor | V olur=be muydu=QUESTION+PAST@mixed-condition ?
      also:
        - S , S2 M2 V2 T C V
        - S2 M2 V2 T S C V
        - (S T) C V , S2 M2 V2
    deducing-the-past.1:
      say: O pastayı=cake | S biri=someone | V yemiş=eat+PERFECT | Vb olmalı=must-deduction@past-deduction-with(-miş_olmalı) | L2 çünkü=because | P2 her_yerde=everywhere | S2 kırıntı=crumb | V2 var=exist .
      also:
        - (O S) V Vb , (L2 P2-S2-V2)
        - (O S) V Vb L2 S2 V2 P2
        - pastayı biri yemiş olmalı, her yerde kırıntı var.
        - biri pastayı yemiş olmalı, her yerde kırıntı var.
        - her yerde kırıntı var, biri pastayı yemiş olmalı.
        - her yerde kırıntı var, pastayı biri yemiş olmalı.
      not: yemiş > yedi / yemişti / yediği @past-deduction-with(-miş_olmalı)
    deducing-the-past.2:
      say: S pasaportunun=passport+your+of süresi=time:süre+its | V dolmuş=expire+PERFECT | Vb@helper-after-verb olamaz=be+can+not@past-deduction-with(-muş_olamaz) | L2 çünkü=because | T2 daha=only:daha geçen=last-previous yıl=year | V2 yeniledin=renew+you .
      also:
        - S V Vb , T2 V2 L2
        - pasaportunun süresi dolmuş olamaz, daha geçen yıl yeniledin.
        - daha geçen yıl yeniledin, pasaportunun süresi dolmuş olamaz.
      not: dolmuş olamaz > doldu olamaz / dolmak olamaz @past-deduction-with(-muş_olamaz) / dolmuş olabilmez @negation-with(olamaz)
    deducing-the-past.3:
      say: O2 ofisi=office | V2 toplarken=tidy-verb+while | O fişi=receipt | P yanlış_yere=misplace | V koymuş=put+PERFECT>misplace | Vb olabilirim=may+i@possibility-with(-muş_olabilir) .
      also:
        - O (O2-V2 P-V-Vb)
        - O P O2 V2 V Vb
        - O2 V2 P V Vb O
      not: koymuş > koydum / koymuşum @one-verb-changes / koymak @possibility-with(-muş_olabilir)
    deducing-the-past.4:
      say: S radyatörler=radiator+PLURAL | C soğuk=cold+be , | L2 demek_ki=so:demek_ki | S2 kalorifer=heating | T2 gece=night | V2 sönmüş=stop:sönmek+PERFECT | V2b olmalı=must-deduction@past-deduction-with(-müş_olmalı) .
      clauses: 2=main
      also:
        - S C , (L2 S2 T2) V2 V2b
        - S C , (S2 T2) V2 V2b L2
        - radyatörler soğuk, kalorifer gece sönmüş olmalı.
        - radyatörler soğuk, gece kalorifer sönmüş olmalı.
        - radyatörler soğuk, demek ki kalorifer gece sönmüş.
        - radyatörler soğuk, demek ki gece kalorifer sönmüş.
    deducing-the-past.5:
      say: S dağcılar=mountaineer+PLURAL | M zorlu=difficult:zorlu arazi=terrain yüzünden=because-of | V [ geri=back ] dönmüş=turn-back+PERFECT | Vb olabilir=may@possibility-with(-müş_olabilir) .
      also:
        - M S V Vb
        - S V Vb M
        - M V Vb S
    story.1:
      say: S Mia=mia | P stüdyosunun=studio+her+of kapısında=door+its+at | O bir=INDEFINITE buket=bouquet menekşe=violet | V buldu=find | L2 ama=but | S2 not=note | V2 yoktu=exist+not+PAST .
      clauses: 2=main
    story.2:
      say: S çekingen=timid bir=INDEFINITE hayran=admirer | O2 bunları=this+PLURAL>they | R2 senin=you için=for | V2 bırakıp=leave-behind+CONVERB>leave-behind+and | V kaçmış=run-away+PERFECT | Vb olmalı=must-deduction .
    story.3:
      say: P2 işe=work-noun+to | T2 zamanında=on-time | V2 gelseydim=come+if+PAST+i | C3 kim=who | V3 olduğunu=be+PARTICIPLE+it | V bilirdim=know+i .
      clauses: 3=O
    story.4:
      say: T bütün=all gün=day | V tahmin_yürüttüler=speculate+they , | L2@clause-after-main ta_ki=until:ta_ki | S2 Omar=omar , | R4 Sara'ya=sara+to | V4 aldığı=buy+PARTICIPLE>for | O3 hediyeyi=gift | V3 arayarak=look-for+CONVERB | V2 içeri_dalana=rush-in | L2b kadar=until .
      clauses: 3=under-2 4=in-O3
    story.5:
      say: O2 bağcığımı=shoelace+my | V2 bağlarken=tie+while | O çiçekleri=flower+PLURAL | P burada=here | V bırakmış=leave-behind+PERFECT | Vb olmalıyım=must-deduction+i !
  questions:
    - Çiçekler aslında kimin içindi? | Sara için. | Mia için. | Nina için.
    - Omar çiçekleri büyük olasılıkla neden yere bırakmıştı? | Bağcığını bağlamak için. | Telefonunu açmak için. | Anahtarlarını aramak için.

saying-it-briefly:
  title: Kısaca söyleme
  patterns:
    act-after-act:
      name: Bir eylemi sonrakine kısaca bağlama
      shape:
        - S V+ip V
        - V+ince S V
        - … V+en S V
      notes: linking-verb-form(-ip) after-with(-dikten_sonra) relative-by-verb-form(-en)
      forms: toplamak → toplayıp, toplayınca, toplayan, topladıktan sonra
    accompanying-circumstance:
      name: Aynı anda olanları ekleme
      shape:
        - S V+erek V
        - S V+rken S V
      notes: accompanying-with(-erek) when-with(-ken) converb-before-main
      forms:
        - tutmak → tutarak
        - söylenmek → söylenerek, söylene söylene
        - uyuşmak → uyuşmuş hâlde
  sentences:
    act-after-act.1:
      say: S Bayan_Novak=ms-novak | O2 sözleşmenin=contract+of her=every sayfasını=page+its | V2 [ titizlikle=carefully:titizlikle>scrutinize ] inceleyip=examine+CONVERB>scrutinize@linking-verb-form(-ip) | T sonunda=finally | V imzaladı=sign .
      also:
        - Bayan Novak titizlikle sözleşmenin her sayfasını inceleyip sonunda imzaladı.
        - O2 V2 T V S
        - O2 V2 S T V
        - (S T) O2 V2 V
      not: inceleyip > inceleip @form-by-previous-sound(-yip) / inceleyıp @vowel-harmony / incelemek @linking-verb-form(-ip)
    act-after-act.2:
      say: S [ ben=i ] | P2 Kanada'da=canada+in | V2 büyüdüğümden=grow-up+CONVERB+i@reason-with(-düğümden) | O uzun=long , soğuk=cold kışlara=winter+PLURAL+to | C@complement-after-subject alışkınım=accustomed+be+i .
      also:
        - S O (P2-V2 C)
        - P2 V2 S O C
        - ben Kanada'da büyüdüğümden soğuk, uzun kışlara alışkınım.
      not: büyüdüğümden > büyüdüğüm / büyümek @reason-with(-düğümden) / büyüdüğümdan @vowel-harmony
    act-after-act.3:
      say: O2 mutfağı=kitchen | V2 yenileyince=renovate+CONVERB@after-with(-ince) | M yeni=new mobilyalara=furniture+PLURAL+to | S paramız=money+our | V kalmadı=remain+not .
      also:
        - O2 V2 S (M V)
        - M (O2-V2 S-V)
      not: yenileyince > yenileince @form-by-previous-sound(-yince) / yenileyincemiz @word-never-changes(yenileyince) / yenilemek @after-with(-ince)
    act-after-act.4:
      say: O2 yeterince=enough örnek=specimen | V2 toplayan=collect:toplamak+PARTICIPLE@relative-by-verb-form(-an) | S araştırmacılar=researcher+PLURAL | P laboratuvara=laboratory+to | V döndü=return .
      clauses: 2=in-S
      also: P V O2 V2 S
    act-after-act.5:
      say: T2 bir_kez=once | V2 dolandırılmış=cheat-swindle+PASSIVE+PERFECT [ olan=be+PARTICIPLE@relative-by-verb-form(-mış_olan) ] | S Tom=tom , | T artık=now:artık | O olağan_dışı=unusually ucuz=cheap tekliflere=offer-noun+PLURAL+to karşı=against | C@complement-after-subject temkinli=wary+be .
      clauses: 2=in-S
      also:
        - T2 V2 S , O (T C)
        - T , T2 V2 S O C
    accompanying-circumstance.1:
      say: S Leo=leo , | O2 biletini=ticket+his | P2 bir=one elinde=hand+his+in | V2 [ sımsıkı=clutch ] tutarak=hold+CONVERB>clutch@accompanying-with(-arak) | P peron=platform boyunca=along | V koştu=run .
      also:
        - (S (O2 P2)-V2 P) V
        - S P V , (O2 P2) V2
      not: tutarak > tuterek @vowel-harmony / tutmak / tuttuğu @accompanying-with(-arak)
    accompanying-circumstance.2:
      say: S2 parmaklarımız=finger+PLURAL+our | M2 soğuktan=cold-noun+from | V2@converb-before-main uyuşmuş=numb hâlde=state:hâl+in@accompanying-with(-muş_hâlde) | O son=last otobüsü=bus | V bekledik=wait+we .
      also:
        - ((S2 M2)-V2 O) V
        - O V , (S2 M2) V2
    accompanying-circumstance.3:
      say: S iki=two yaşlı=elderly arkadaş=friend | O2 gençliklerini=youth+their | V2 yâd=reminisce ederek=reminisce+PART+CONVERB@accompanying-with(-erek) | P bahçede=garden+in | V oturuyordu=sit .
      also:
        - (S O2-V2 P) V
        - S P V , O2 V2
        - yaşlı iki arkadaş gençliklerini yâd ederek bahçede oturuyordu.
        - yaşlı iki arkadaş bahçede gençliklerini yâd ederek oturuyordu.
      not: ederek > eterek @stem-changes(etmek) / edarak @vowel-harmony / etmek @accompanying-with(-erek)
    accompanying-circumstance.4:
      say: P2 penceremin=window+my+of önünde=in-front>outside-of | S2 arabalar=car+PLURAL | V2 korna=honk çalarken=honk+PART+while@accompanying-with(-ken) | O işime=work-noun+my+to | V odaklanamıyorum=concentrate+can+not+i .
      also:
        - ((P2 S2)-V2 O) V
        - O V , (P2 S2) V2
      not: çalarken > çalarak @word-for-this-sense(çalarken,çalarak) / çalarkan @word-never-changes(-ken) / çalmak @accompanying-with(-ken)
    accompanying-circumstance.5:
      say: S yolcular=passenger+PLURAL | M2 uzun=long gecikme=delay yüzünden=because-of>about | V2 söylenerek=grumble+CONVERB@accompanying-with(-erek) | P havasız=stuffy trenden=train+from | V indi=descend>leave .
      also:
        - (S M2-V2 P) V
        - S P V , M2 V2
    story.1:
      say: S Tom=tom | T2 gece=night | O2 restoranı=restaurant | V2 kapattıktan=close+CONVERB>closed | L2 sonra=after | P3 kutuların=box+PLURAL+of arasında=among | S3 bir_şeyin=something+GENITIVE | V3 hışırdadığını=rustle+that-clause | V duydu=hear .
      clauses: 3=O
    story.2:
      say: M elinde=hand+his+in bir=INDEFINITE tavayla=frying-pan+with , | S2 kalbi=heart+his | V2 küt_küt_atarak=pound-beat+CONVERB | P sese=noise:ses+to doğru=toward | V usulca_ilerledi=creep+he .
    story.3:
      say: M hırsız=thief yerine=instead-of , | O2 bir=INDEFINITE parça=piece ekmek=bread | V2 kemiren=gnaw+PARTICIPLE | O sahipsiz=stray bir=INDEFINITE yavru_kedi=kitten | V buldu=find+he .
      clauses: 2=in-O
    story.4:
      say: S küçük=small misafir=guest , | O2 Tom'un=tom+of en=most iyi=good balığını=fish+his | V2 yiyip=eat+CONVERB | P onun=his şapkasının=hat+his+of içinde=in:içinde | V uyuyakaldı=fall-asleep .
    story.5:
      say: S minik=tiny:minik gurme=gourmet | T artık=now:artık | Tb her=every akşam=evening | P orada=there | V yemek_yiyor=dine | L2 ve=and | T2 daha=yet:daha hiç=never | O2 hesap=bill | V2 ödemedi=pay+not .
      clauses: 2=main
  questions:
    - Sesi çıkaran neydi? | Bir yavru kedi. | Bir hırsız. | Bir kirpi.
    - Misafir nerede uyuyakaldı? | Tom'un şapkasında. | Bir kutuda. | Tavada.

reports:
  title: Raporlar
  patterns:
    naming-an-action:
      name: Bir eylemden isim gibi söz etme
      shape:
        - …-in V+mesi … V
        - …-in V+ilmesi … V
      notes: action-as-noun-with(-mesi) owner-before-thing possessive-ending
      forms:
        - yıkmak → tiyatronun yıkılması
        - denetlemek → ekipmanın denetlenmesi
        - keşfetmek → türün keşfi
    formal-links:
      name: Fikirleri resmî dille bağlama
      shape:
        - M nedeniyle S V
        - M uyarınca S V
        - M açısından S C
      notes: formal-link-with(nedeniyle) word-after-noun(uyarınca)
      forms:
        - arıza → arıza nedeniyle
        - kurallar → kurallar uyarınca
        - fatura → faturaya ilişkin
        - hasar → hasar göz önüne alınarak
  sentences:
    naming-an-action.1:
      say: S eski=old köprünün=bridge+of restorasyonu=restoration+its@action-as-noun-with(restorasyon) | T en_az=at-least iki=two yıl=year | V sürecek=take-time+FUTURE .
      also: T V S
      not: restorasyonu > restorasyon @possessive-ending / restorasyonunu @subject-case(NOMINATIVE) / restorasyonsu @form-by-previous-sound(-u)
    naming-an-action.2:
      say: S tiyatronun=theater+of yıkılması=demolish+PASSIVE+VERBAL_NOUN>demolition@action-as-noun-with(-ması) | P mahalle=neighborhood>local sakinleri=resident+PLURAL arasında=among | O [ bir=INDEFINITE ] şikâyet=complaint dalgasına=wave+to | V yol_açtı=provoke .
      also:
        - P S O V
        - S O V P
      not: yıkılması > yıkılmak / yıkıldı @action-as-noun-with(-ması) / yıkılma @possessive-ending
    naming-an-action.3:
      say: S ekipmanın=equipment+of düzenli=regular [ olarak=as ] denetlenmesi=oversee+PASSIVE+VERBAL_NOUN>inspection@action-as-noun-with(-mesi) | O kaza=accident olasılığını=likelihood | M büyük_ölçüde=substantially | V azaltır=reduce .
      also:
        - S M O V
        - düzenli olarak ekipmanın denetlenmesi kaza olasılığını büyük ölçüde azaltır.
        - O S M V
      not: denetlenmesi > denetlenmek / denetlenir @action-as-noun-with(-mesi) / denetlenme @possessive-ending
    naming-an-action.4:
      say: S üniversiteyle=university+with iş_birliğimiz=collaboration+our | O yeni=new bir=INDEFINITE türün=species+of keşfine=discovery+its+to@action-as-noun-with(keşif) | V yol_açtı=lead-to .
      also: O S V
    naming-an-action.5:
      say: S vapur=ferry seferlerinin=service-transport+PLURAL+of askıya_alınması=suspension@action-as-noun-with(-ması) | O birkaç=a-few köyü=village | P dünyadan=world+from>isolated | M tamamen=completely | V kopardı=cut:koparmak>leave-in-state+isolated .
      also:
        - S (O P M) V
        - O S (P M) V
    formal-links.1:
      say: M@manner-first yapısal=structural hasar=damage göz_önüne_alınarak=in-view-of@formal-link-with(göz_önüne_alınarak) | S kütüphane=library | T süresiz_olarak=indefinitely | C kapalı=closed | V tutulacaktır=hold+PASSIVE+FUTURE>remain .
      also:
        - S , M T C V
        - M T S C V
        - S T C V , M
    formal-links.2:
      say: T2 geçen=last-previous hafta=week | V2 gönderdiğiniz=send+PARTICIPLE+you | M faturaya=invoice+DATIVE ilişkin=with-regard-to@formal-link-with(ilişkin) [ olarak=as ] | V yazıyorum=write+i .
      clauses: 2=in-M
      not: faturaya > fatura / faturayı / faturadan @postposition-takes-case(ilişkin,DATIVE)
    formal-links.3:
      say: M teknik=technical [ bir=INDEFINITE ] arıza=malfunction nedeniyle=owing-to@formal-link-with(nedeniyle) | O randevunuzu=appointment+your | V ertelemek=postpone | Vb zorunda=must kaldık=stay+PAST+we>must+we .
      also:
        - O M V Vb
        - bir teknik arıza nedeniyle randevunuzu ertelemek zorunda kaldık.
        - O V Vb M
      not: arıza > arızaya / arızadan / arızayı @postposition-takes-case(nedeniyle,NOMINATIVE)
    formal-links.4:
      say: M yeni=new kurallar=rule+PLURAL uyarınca=in-accordance-with@formal-link-with(uyarınca) | S bütün=all başvuru_sahipleri=applicant+PLURAL | O aynı=same ölçütleri=criterion+PLURAL | V karşılamalıdır=meet-satisfy+must .
      also:
        - S , M O V
        - M O S V
        - S O M V
        - S O V M
      not: kurallar uyarınca > kurallara uyarınca / kurallardan uyarınca / kurallarda uyarınca @postposition-takes-case(uyarınca,NOMINATIVE)
    formal-links.5:
      say: M@manner-first maliyet=cost-noun açısından=in-terms-of@formal-link-with(açısından) | S iki=two seçenek=option arasındaki=between fark=difference | C önemsizdir=negligible+be .
      also:
        - S M C
        - S C M
    story.1:
      say: S Nina'nın=nina+of raporu=report+her , | S2 yabani=wild bitki_örtüsünün=vegetation+of kaldırılmasının=removal+GENITIVE | R2 şehrin=town+of arıları=bee+PLURAL için=for | C2 zararlı=detrimental | V2 olduğunu=be+that-clause | V gösterdi=show .
      clauses: 2=O
    story.2:
      say: M bu=this sonuçlar=result+PLURAL ışığında=light+in>in-view-of , | S3 kır_çiçeklerinin=wildflower+PLURAL+GENITIVE | V3 serpilebileceği=flourish+can+PARTICIPLE | S2 bir=INDEFINITE çayır=meadow | V2 oluşturulmasını=create+PASSIVE | V tavsiye=recommend ediyorum=recommend+PART+i .
      clauses: 2=O 3=in-S2
    story.3:
      say: M maddi=financial kısıtlar=constraint+PLURAL nedeniyle=owing-to | S belediye=town:belediye | X@particle-before-focus(ancak) ancak=only:ancak | S2 en=most çok=much arısı=bee+its | V2 olan=be+PARTICIPLE>with | R bahçeye=garden+to | O bir=INDEFINITE ödül=prize | V verebildi=give+can>offer+can .
      clauses: 2=in-R
    story.4:
      say: T kırk=forty bahçenin=garden+of sistemli=methodical biçimde=way:biçim+in incelenmesinin=examine+PASSIVE+VERBAL_NOUN>inspection ardından=after:ardından | S jüri_üyeleri=judge-contest+PLURAL | O kararlarını=decision+their | V açıkladı=announce:açıklamak .
    story.5:
      say: S kazanan=winner , | T2 nisandan=april+from beri=since | O2 çimlerini=grass+PLURAL+his biçmeyi=cut:biçmek | X2 düpedüz=simply:düpedüz | V2 unutmuş=forget olan=be+PARTICIPLE | C Omar'dı=omar+be+PAST .
      clauses: 2=in-C
  questions:
    - Belediye neden çayır oluşturmadı? | Parası yoktu. | Arazisi yoktu. | Rapordan şüphe ediyordu.
    - Omar neden kazandı? | Çimlerini biçmemişti. | Gül dikmişti. | Arı satın almıştı.

careful-claims:
  title: Temkinli yargılar
  patterns:
    tendencies-and-appearances:
      name: Eğilimleri ve izlenimleri anlatma
      shape:
        - S V+me eğiliminde
        - S V+iyor gibi görünüyor
      notes: tendency-with(eğiliminde) seeming-with(gibi_görünüyor)
      forms:
        - güvenmek → güvenme eğilimindeyim
        - hafifletmek → hafifletiyor gibi görünüyor
    partial-denial:
      name: Bir düşüncenin yalnızca bir bölümünü reddetme
      shape:
        - S her zaman C değildir
        - S ille de C değildir
        - V+diğimden değil , …
      notes: partial-denial-with(her_zaman_…_değil) negation-after-denied
  sentences:
    tendencies-and-appearances.1:
      say: P2 hareketsiz=sedentary işlerde=job+PLURAL+in | V2 çalışan=work+PARTICIPLE>with+job | S insanlar=people | O sırt=back-body ağrısı=pain ve=and yorgunluk=fatigue | V çekme=suffer+VERBAL_NOUN | Vb eğilimindedir=tend@tendency-with(eğiliminde) .
      clauses: 2=in-S
      also: hareketsiz işlerde çalışan insanlar yorgunluk ve sırt ağrısı çekme eğilimindedir.
      not: çekme > çeker / çekmeyi / çekiyor @fixed-pair(-me,eğiliminde)
    tendencies-and-appearances.2:
      say: S yeni=new ilaç=medicine , | O2 ciddi=serious yan_etkilere=side-effect+PLURAL+to | V2 yol_açmadan=cause+without | O ağrıyı=pain | V hafifletiyor=alleviate | Vb [ gibi=like-similar ] görünüyor=seem@seeming-with(gibi_görünüyor) .
      also:
        - (S O2-V2 O) V Vb
        - yeni ilaç, ciddi yan etkilere yol açmadan ağrıyı hafifletiyor gibi.
        - yeni ilaç, ağrıyı ciddi yan etkilere yol açmadan hafifletiyor gibi.
      not: hafifletiyor > hafifletmek / hafifletmeye @seeming-with(-iyor_gibi_görünüyor) / hafifliyor @transitive-pair(hafiflemek,hafifletmek)
    tendencies-and-appearances.3:
      say: M2 çabuk=quickly:çabuk | V2 karar=decide vermem=decide+PART+i | V2b gerektiğinde=must:gerekmek+when-link | O sezgilerime=intuition+PLURAL+my+to | V güvenme=trust+VERBAL_NOUN | Vb eğilimindeyim=tend+i@tendency-with(eğiliminde) .
      also: O (M2-V2-V2b V-Vb)
      not: güvenme > güvenmeyi / güvenmekte / güvenen @fixed-pair(-me,eğiliminde)
    tendencies-and-appearances.4:
      say: S bu=this tablo=painting , | P2 tarladan=field+from | V2 dönen=return+PARTICIPLE | O bir=INDEFINITE köylü=peasant ailesini=family | V betimliyor=portray | Vb [ gibi=like-similar ] görünüyor=seem@seeming-with(gibi_görünüyor) .
      clauses: 2=in-O
      also:
        - P2 V2 O V Vb S
        - bu tablo, tarladan dönen bir köylü ailesini betimliyor gibi.
    tendencies-and-appearances.5:
      say: S2 dersler=lesson+PLURAL | C2 uzun=long ve=and tekdüze=monotonous | V2 olduğunda=be+when-link | S3 öğrencilerin=student+PLURAL+GENITIVE | V3@verb-last hayallere_dalması=daydream+VERBAL_NOUN | C daha=more olasıdır=likely+be@tendency-with(daha_olası) .
      clauses: 3=S
      also:
        - S3 (S2-C2-V2 V3) C
        - S3 V3 C , S2 C2 V2
        - dersler tekdüze ve uzun olduğunda öğrencilerin hayallere dalması daha olasıdır.
    partial-denial.1:
      say: S pahalı=expensive malzemeler=material+PLURAL | Xb ille_de=necessarily@partial-denial-with(ille_de_…_değil) | M ucuzlardan=cheap+PLURAL+than | C [ daha=more ] dayanıklı=durable | X değildir=not+be .
      also:
        - S M Xb C X
        - Xb S M C X
      not: değildir > yoktur / hayır @negation-with(değil) / değildır @vowel-harmony
    partial-denial.2:
      say: C2 kuşkucu=cynical | V2 olduğumdan=be+because+i | X@partial-denial-with(-duğumdan_değil) değil=not+be@partial-denial-with(-duğumdan_değil) ; | X3 sadece=simply | O3 inandırıcı=credible kanıtlara=evidence+PLURAL+to | S3 ihtiyacım=need+my>need+i | V3 var=exist>need .
      clauses: 3=main
      also: C2 V2 X ; O3 S3 V3 X3
      not: değil > yok / hayır / değilim @partial-denial-with(-duğumdan_değil)
    partial-denial.3:
      say: S2 [ bir=INDEFINITE ] şirketin=company+GENITIVE | M2 yasal_olarak=legally | V2 yapabileceği=do+can+PARTICIPLE | S her_şey=everything | C etik=ethical | X değildir=not+be@partial-denial-with(her_şey_…_değil) .
      clauses: 2=in-S
      also: M2 S2 V2 S C X
    partial-denial.4:
      say: S2 avantajların=advantage+PLURAL+GENITIVE | M2 dezavantajlardan=drawback+PLURAL+than | V2 ağır_bastığına=outweigh+that-clause | M tamamen=entirely@partial-denial-with(tamamen_…_değil) | V ikna_olmuş=convinced | X değiliz=not+be+we .
      clauses: 2=O
      also: M V X S2 M2 V2
    partial-denial.5:
      say: S en=most bilgili=knowledgeable uzmanlar=expert+PLURAL | T her_zaman=always@partial-denial-with(her_zaman_…_değil) | C en=most iyi=good öğretmenler=teacher+PLURAL | X değildir=not+be .
      also:
        - T S C X
        - S C X T
      not: değildir > yoktur / hayır @negation-with(değil) / değilsiniz @verb-agrees
    story.1:
      say: S Leo=leo , | M tedirgin=apprehensive bir=INDEFINITE hâlde=state:hâl+in>feel , | R Sara'dan=sara+from | O romanının=novel+his+of ilk=first bölümü=chapter hakkındaki=about samimi=candid fikrini=opinion+her | V istedi=ask-request:istemek .
    story.2:
      say: S2 bölüm=chapter | C2 kötü=bad | V2 olduğundan=be+because | X@partial-denial-with(-duğundan_değil) değil=not+be | L3 ama=but | S3 kadın_kahramanın=heroine+your | C3 son_derece=terribly alaycı=sarcastic | V3 olma=be | V3b eğiliminde=tend .
      clauses: 3=main
    story.3:
      say: S bu=this>that | Xb ille_de=necessarily | C bir=INDEFINITE kusur=flaw | X değil=not+be | L2 çünkü=because | X2 bir_yandan_da=also:bir_yandan_da | T2 her=every gün=day | O2 hayat=life | V2 kurtarıyor=save+she .
    story.4:
      say: S Sara=sara | V okumaya=read | Vb devam=continue etti=continue+PART | L2 ve=and | E3 kahramanın=heroine:kahraman+of | S3 gitarlı=guitar+with , unutkan=forgetful bir=INDEFINITE kocası=husband+her | V3 olduğunu=be+that-clause>have+that-clause | V2 keşfetti=discover .
      clauses: 2=main 3=O2
    story.5:
      say: X şimdi=now düşününce=on-reflection , | C engin=immense bir=INDEFINITE sabra=patience+to sahip=have>with , sezgileri=intuition+PLURAL+her>perceptive çok=very güçlü=strength+with>perceptive bir=INDEFINITE kadın=woman | V gibi=like-similar görünüyor=seem+she .
  questions:
    - Sara başta neyi eleştiriyor? | Kahramanın alaycılığını. | Olay örgüsünün yavaşlığını. | Uzun betimlemeleri.
    - Sara neden fikrini değiştiriyor? | Kahramanda kendini görüyor. | Leo bölümü yeniden yazıyor. | Omar kitabı övüyor.

negotiating:
  title: Müzakere
  patterns:
    setting-terms:
      name: Anlaşmanın şartlarını koyma
      shape:
        - V+mesi şartıyla S V
        - V+mek koşuluyla S V
      notes: provided-with(şartıyla) subject-as-owner clause-before-main
      forms:
        - sen → haber vermen koşuluyla
        - siz → tamir etmeniz şartıyla
        - onlar → uymaları şartıyla
    taking-precautions:
      name: Aksiliklere karşı önlem alma
      shape:
        - V+mesi ihtimaline karşı S V
        - V+r diye S V
        - S V , yoksa S V
      notes: in-case-with(ihtimaline_karşı) in-case-with(diye) otherwise-with(yoksa)
      forms:
        - değiştirmek → değiştirmesi ihtimaline karşı
        - istemek → ister diye
  sentences:
    setting-terms.1:
      say: O2 su_tesisatını=plumbing | V2 tamir=repair etmeniz=repair+PART+VERBAL_NOUN+you | L2 şartıyla=on-condition-that@provided-with(şartıyla) | O sözleşmeyi=contract | V imzalayacağız=sign+FUTURE+we .
      also: O (O2-V2-L2 V)
      not: etmeniz > edersiniz / ediyorsunuz / etmenizi @fixed-pair(-meniz,şartıyla)
    setting-terms.2:
      say: R2 müdüre=manager+to | T2 önceden=beforehand | V2 haber=news>tell vermen=give+VERBAL_NOUN+you>tell+you | L2 koşuluyla=provided-that@provided-with(koşuluyla) | M seninle=you+with | O vardiya=shift | V değişirim=swap:değişmek+i .
      also:
        - ((R2 T2)-V2-L2 M) O V
        - M O V , (R2 T2) V2 L2
      not: vermen > veriyorsun / verirsin / vermeni @fixed-pair(-men,koşuluyla)
    setting-terms.3:
      say: S ziyaretçiler=visitor+PLURAL | O2 güvenlik=safety kurallarına=rule+PLURAL+to | V2 uymaları=comply+VERBAL_NOUN+they | L2 şartıyla=on-condition-that@provided-with(şartıyla) | P laboratuvara=laboratory+to | V girebilir=enter+may-allowed .
      also:
        - (S O2-V2-L2 P) V
        - S P V , O2 V2 L2
    setting-terms.4:
      say: O evini=house+her , | C2 kütüphane=library | V2 olması=become+VERBAL_NOUN+it | L2 şartıyla=on-condition-that@provided-with(şartıyla) | R şehre=town+to | V [ miras=inheritance>bequeath ] bıraktı=leave-behind+she>bequeath+she .
      also:
        - (O C2-V2-L2 R) V
        - O R V , C2 V2 L2
      not: olması > olur / oluyor / olmasına @fixed-pair(-ması,şartıyla)
    setting-terms.5:
      say: S banka=bank , | S2 deneyimli=experienced bir=INDEFINITE mühendisin=engineer+GENITIVE | V2 denetlemesi=oversee+VERBAL_NOUN | L2 koşuluyla=provided-that@provided-with(koşuluyla) | O projeyi=project | V finanse=finance-verb edecek=finance-verb+PART+FUTURE .
      also:
        - (S S2-V2-L2 O) V
        - S O V , S2 V2 L2
        - (S S2-O-V2-L2) V
    taking-precautions.1:
      say: S2 müteahhidin=contractor+GENITIVE | V2 fikir=idea>change-mind değiştirmesi=change+VERBAL_NOUN>change-mind | L2 ihtimaline=possibility:ihtimal+to>in-case karşı=against>in-case@in-case-with(ihtimaline_karşı) | O anlaşmanın=agreement+of [ bir=INDEFINITE ] kopyasını=copy+its | V saklayın=keep+IMPERATIVE .
      also: O (S2-V2-L2 V)
      not: ihtimaline > ihtimali / ihtimalinden / ihtimalini @postposition-takes-case(karşı,DATIVE)
    taking-precautions.2:
      say: O rezervasyonu=booking | T bugün=today | V onaylamalıyız=confirm+must+we , | L2 yoksa=otherwise@otherwise-with(yoksa) | O2 kaporamızı=deposit+our | V2 kaybederiz=forfeit+we .
      clauses: 2=main
      also: (O T) V , (L2 O2-V2)
      not: yoksa > yoksak @word-never-changes(yoksa) / yok @word-for-this-sense(yoksa,yok) / yokse @vowel-harmony
    taking-precautions.3:
      say: S2 müşteriler=client+PLURAL | O2 renkleri=color+PLURAL | V2 karşılaştırmak=compare | V2b ister=want | L2 diye=in-case:diye@in-case-with(diye) | O birkaç=a-few numune=sample | V getirdim=bring+i .
      also:
        - O V , S2 O2 V2 V2b L2
        - O2 S2 V2 V2b L2 O V
      not: diye > için @word-for-this-sense(diye,için) / ki @word-for-this-sense(diye,ki) / karşı @word-for-this-sense(diye,karşı)
    taking-precautions.4:
      say: P bu=this pazarda=market+at | V pazarlık=haggle etmelisin=haggle+PART+must+you , | L2 yoksa=otherwise@otherwise-with(yoksa) | O2 iki=two>twice katını=time-occasion:kat>twice+much | V2 ödersin=pay+you .
      clauses: 2=main
      also: (P V) , (L2 O2-V2)
    taking-precautions.5:
      say: X [ lütfen=please ] | O gereksinimlerinizi=requirement+PLURAL+your | M açıkça=clearly:açıkça | V ifade=formulate edin=formulate+PART+IMPERATIVE ; | L2 aksi_takdirde=otherwise:aksi_takdirde@otherwise-with(aksi_takdirde) | T2 daha_baştan=outset:baş+from | S2 yanlış_anlaşılmalar=misunderstanding+PLURAL | V2 olur=be>exist .
      clauses: 2=main
      also:
        - (X O M V / X M O V / O X M V / O M V X) ; L2 (T2 S2) V2
        - O M X V ; L2 (T2 S2) V2
    story.1:
      say: S Mia=mia , | O Bay_Silva'nın=mr-silva+of boş=empty atölyesini=workshop+his | V kiralamak=rent-verb | Vb istiyordu=want | L2 ama=but | S3 fiyatın=price+GENITIVE | C3 fahiş=prohibitive | V3 olacağından=be+FUTURE | V2 korkuyordu=fear-verb .
      clauses: 2=main 3=O2
    story.2:
      say: M2 onunla=he+with | V2 pazarlık=haggle etmesi=haggle+PART+she | V2b gerekir=must:gerekmek | L2 diye=in-case:diye | O özenli=elaborate bir=INDEFINITE konuşma=speech | V hazırladı=prepare+she .
    story.3:
      say: T2 pazar=sunday günleri=day+PLURAL>on | M2 benimle=i+with | O2 çay=tea | V2 içmeniz=drink+VERBAL_NOUN+you | L2 şartıyla=on-condition-that | O orayı=there:orası>it | M ücretsiz=for-free | V kullanabilirsiniz=use+may-allowed+you .
    story.4:
      say: O2 pastayı=cake | S2@focus-before-verb benim=i+GENITIVE | V2 getirmeme=bring+VERBAL_NOUN | V izin=let vermelisiniz=let+PART+must+you , | L3 yoksa=otherwise | O3 teklifinizi=offer-noun+your | V3 kabul=accept edemem=accept+PART+can+not+i .
      clauses: 2=O 3=main
    story.5:
      say: S pazar=sunday çayları=tea+their , | S2 Mia'nın=mia+GENITIVE | T2 hiç=never | V2 geç=late kalmadığı=stay+not+PARTICIPLE>be | C tek=only-adj randevu=appointment | V oldu=become .
      clauses: 2=in-C
  questions:
    - Bay Silva karşılığında ne istiyor? | Pazar günleri kendisine eşlik edilmesini. | Bahçede yardım edilmesini. | Az da olsa kira ödenmesini.
    - Mia ne konuda ısrar ediyor? | Pastayı getirmekte. | Duvarları boyamakta. | Sözleşme imzalamakta.

drama:
  title: Heyecanlı anlar
  patterns:
    instant-succession:
      name: Art arda gelen olaylar
      shape:
        - V+r V+mez S V
        - daha yeni V+mişti ki S V
        - V+mesiyle V+mesi bir oldu
      notes: as-soon-as-with(-r_…_-mez) as-soon-as-with(-mişti_ki)
      forms:
        - binmek → biner binmez
        - açmak → daha yeni açmıştım ki
    not-until-then:
      name: Bir şeyin ne kadar geç olduğunu vurgulama
      shape:
        - ancak V+dikten sonra S V
        - ancak V+ince S V
        - V+meden S V+mez
      notes: only-after-with(ancak) focus-before-verb
  sentences:
    instant-succession.1:
      say: S2 [ biz=we ] | V2 biner=climb:binmek binmez=climb:binmek+not>climb+no-sooner@as-soon-as-with(biner_binmez) | S kano=canoe | V batmaya=sink-verb | Vb başladı=begin .
      also:
        - S (S2-V2 V-Vb)
        - S2 V2 S Vb V
        - S2 V2 V Vb S
      not: biner binmez > binmez biner @word-before-word(biner,binmez) / bineriz binmeyiz @word-never-changes(biner_binmez) / bindik binmez @fixed-pair(-er,-mez)
    instant-succession.2:
      say: S2 fırtına=storm | P2 şehre=town+to | V2 ulaşır=reach ulaşmaz=reach+not>reach+no-sooner@as-soon-as-with(ulaşır_ulaşmaz) | S ışıklar=light-lamp+PLURAL | V titremeye=flicker | Vb başladı=begin .
      also:
        - ((S2 P2)-V2 S) V Vb
        - S V Vb S2 P2 V2
      not: ulaşmaz > ulaşmadı / ulaşmıyor @fixed-pair(-ır,-maz) / ulaşmez @vowel-harmony
    instant-succession.3:
      say: O bahçe_kapısını=gate | T daha_yeni=hardly | V açmıştım=open+PAST_PERFECT+i | L2 ki=that-clause>when-link@as-soon-as-with(-mıştım_ki) | S2 azgın=ferocious bir=INDEFINITE kaz=goose | O2 [ bana=i+to ] | V2 saldırdı=attack .
      also: (O T) V L2 (S2 O2 V2 / O2 S2 V2 / S2 V2 O2)
      not: açmıştım > açarım / açacağım / açmak @earlier-past-with(-mıştı)
    instant-succession.4:
      say: S2 [ onlar=they ] | O2 hisseleri=share-stock+PLURAL | V2 alır=buy almaz=buy+not>buy+no-sooner@as-soon-as-with(alır_almaz) | S fiyat=price | V çakıldı=plummet .
      also:
        - ((S2 O2)-V2 S) V
        - S V S2 O2 V2
    instant-succession.5:
      say: S Tom=tom | O balığı=fish | P masaya=table+to | T daha_yeni=barely:daha_yeni | V koymuştu=put+PAST_PERFECT | L2 ki=that-clause>when-link@as-soon-as-with(-muştu_ki) | S2 kedi=cat | P2 üstüne=on+it | V2 atıldı=pounce .
      also:
        - (S O P T) V L2 S2 P2 V2
        - S O P T V L2 (P2 S2 V2 / S2 V2 P2)
        - (S O P T) V L2 P2 S2 V2
    not-until-then.1:
      say: C3 ne_kadar=how-much>how saf=naive | V3 olduğumu=be+PARTICIPLE+i | X2@particle-before-focus(ancak) ancak=only:ancak@only-after-with(ancak) | V2 ödedikten=pay+CONVERB | L2 sonra=after | V fark=realize ettim=realize+PART+i .
      clauses: 3=O
      also:
        - X2 V2 L2 (C3-V3 V)
        - (C3-V3 V2-L2) X2 V
        - V2 L2 X2 V C3 V3
      not: ödedikten > ödemeden / ödedim / ödemek @fixed-pair(-dikten,sonra)
    not-until-then.2:
      say: O kalenin=castle+of silüetini=silhouette+its | X2@particle-before-focus(ancak) ancak=only:ancak>not+until@only-after-with(ancak) | S2 sis=fog | V2 dağılınca=clear-disperse+when-link | V gördük=see+we .
      also:
        - X2 S2 V2 (O V)
        - (O S2-V2) X2 V
      not: dağılınca > dağılince @vowel-harmony / dağılmak / dağıldığı @when-with(-ınca)
    not-until-then.3:
      say: S müdür=director | O2 rüşvet=bribe | V2 aldığını=take+that-clause | T ancak=only:ancak@only-after-with(ancak) uzun=long bir=INDEFINITE soruşturmadan=investigation+from sonra=after | V itiraf=admit etti=admit+PART .
      clauses: 2=O
      also:
        - (S O2-V2 T) V
        - S T V O2 V2
        - müdür rüşvet aldığını uzun bir soruşturmadan sonra ancak itiraf etti.
      not: soruşturmadan > soruşturmaya / soruşturmayı / soruşturmada @postposition-takes-case(sonra,ABLATIVE)
    not-until-then.4:
      say: S bu=this tohumlar=seed+PLURAL | S2 toprak=soil | M2 yeterince=enough | V2 ısınmadan=warm:ısınmak+without>warm+be+until@only-after-with(-madan_…_-mez) | V filizlenmez=sprout+not .
      also:
        - S2 M2 V2 (S V)
        - S V S2 M2 V2
    not-until-then.5:
      say: O bütün=whole manzarayı=panorama | X2@particle-before-focus(ancak) ancak=only:ancak@only-after-with(ancak) | P2 zirveye=summit+to | V2 ulaştığınızda=reach+when-link+you-plural | V göreceksiniz=see+FUTURE+you-plural .
      also:
        - X2 P2 V2 (O V)
        - (O P2-V2) X2 V
    story.1:
      say: S Leo=leo | P2 köprüye=bridge+to | V2 varır=reach:varmak varmaz=reach:varmak+not>reach+no-sooner | P nehirde=river+in | O küçük=small bir=INDEFINITE el=hand | V gördü=see .
    story.2:
      say: M içgüdüsel_olarak=instinctively | P buz_gibi=icy suya=water+into | V daldı=plunge+he | L2 ve=and | P2 akıntıya=current-water+to karşı=against | M2 var_gücüyle=fiercely | V2 mücadele=fight etti=fight+PART .
      clauses: 2=main
    story.3:
      say: O3 büyük=large bir=INDEFINITE oyuncak_bebek=doll | V3 kurtardığını=rescue+that-clause+he | X2@particle-before-focus(ancak) ancak=only:ancak | M2 yüzerek=swim+CONVERB | V2 geri=back döndükten=return+CONVERB | L2 sonra=after | V fark=notice etti=notice+PART+he .
      clauses: 3=O
    story.4:
      say: S2 Sara'nın=sara+of küçük=small kızı=daughter+her | M2 gözyaşları=tear+PLURAL içinde=in:içinde | P2 ona=he+to doğru=toward | V2 koşup=run+CONVERB gelene=come | L2 kadar=until | S durum=situation | C gülünç=ludicrous | V görünüyordu=seem .
    story.5:
      say: T bütün=all gün=day | O o=that bebeği=doll:bebek | V arıyordu=search+she , | L2 yani=so:yani | T2 artık=now:artık | S2 sen=you | C2 onun=her kahramanısın=hero+her+be .
      clauses: 2=main
  questions:
    - Leo nehirden ne çıkardı? | Bir oyuncak bebek. | Bir çocuk. | Bir köpek.
    - Bu kurtarışa en çok kim sevindi? | Sara'nın kızı. | Tom'un kız kardeşi. | Mia'nın patronu.

likeness:
  title: Benzerlik
  patterns:
    imagined-likeness:
      name: Hayalî bir duruma benzetme
      shape: S sanki V+miş gibi V
      notes: as-if-with(-miş_gibi) clause-before-main
      forms:
        - biliyor → biliyormuş gibi
        - söyledim → söylemişim gibi
        - sınırsız → sınırsızmış gibi
    drawing-a-parallel:
      name: Koşutluk kurma
      shape:
        - nasıl ki S V+rse , S de V
        - S+in V+diği gibi S de V
      notes: just-as-with(nasıl_ki) verb-form-after(nasıl_ki,CONDITIONAL) just-as-with(-diği_gibi)
  sentences:
    imagined-likeness.1:
      say: M iş_arkadaşlarıyla=colleague+PLURAL+his+with | L2 [ sanki=as-if ] | C2 astlarıymış=subordinate+PLURAL+his+be+EVIDENTIAL | L2b gibi=like-similar>as-if@as-if-with(-mış_gibi) | V konuşuyor=talk+he .
      also:
        - L2 (M C2-L2b) V
        - M C2 L2b V L2
        - M V , L2 C2 L2b
      not: astlarıymış > astlarıydı / astlarıysa @as-if-with(-mış_gibi) / astlarımış @form-by-previous-sound(-ymış)
    imagined-likeness.2:
      say: L2 [ sanki=as-if ] | O2 cevabı=answer-noun | T2 baştan=beginning:baş+from [ beri=since ] | V2 biliyormuş=know+EVIDENTIAL+she | L2b gibi=like-similar>as-if@as-if-with(-muş_gibi) | M kibirle=smugly:kibirle | V gülümsedi=smile+she .
      also:
        - (L2 O2 T2) V2 L2b M V
        - M V , L2 (O2 T2) V2 L2b
        - M , L2 (O2 T2) V2 L2b V
      not: biliyormuş > bilseydi / bilmek @as-if-with(-muş_gibi) / biliyormiş @vowel-harmony
    imagined-likeness.3:
      say: M@manner-first neden=why | O bana=i+to | L2 [ sanki=as-if ] | O2 düşüncesizce=insensitive bir_şey=something | V2 söylemişim=say+EVIDENTIAL+i | L2b gibi=like-similar>as-if@as-if-with(-mişim_gibi) | V bakıyorsun=look+you ?
      also:
        - (M O L2-O2-V2-L2b) V
        - (M O) V , L2 O2 V2 L2b
      not: söylemişim > söyleseydim / söylemek / söyledimmiş @as-if-with(-mişim_gibi)
    imagined-likeness.4:
      say: S eski=old çamaşır_makinesi=washing-machine , | L2 [ sanki=as-if ] | P2 mutfaktan=kitchen+through | S2 [ bir=INDEFINITE ] tren=train | V2 geçiyormuş=pass+EVIDENTIAL | L2b gibi=like-similar>as-if@as-if-with(-muş_gibi) | V gümbürdüyor=rumble .
      also:
        - (S L2-(P2 S2)-V2-L2b) V
        - S V , L2 P2 S2 V2 L2b
        - S , P2 L2 S2 V2 L2b V
    imagined-likeness.5:
      say: O suyu=water , | L2 [ sanki=as-if ] | S2 gezegenimizin=planet+our+of kaynakları=resource+PLURAL+its | C2 sınırsızmış=limitless+be+EVIDENTIAL | L2b gibi=like-similar>as-if@as-if-with(-mış_gibi) | V kullanıyoruz=use+we .
      also:
        - L2 S2 C2 L2b (O V)
        - (O S2-L2-C2-L2b) V
        - O V , L2 S2 C2 L2b
    drawing-a-parallel.1:
      say: L2 nasıl_ki=just-as@just-as-with(nasıl_ki) | E2 [ bir=INDEFINITE ] koşucuya=runner+to | S2 dayanıklılık=stamina | V2 gerekiyorsa=need:gerekmek+CONDITIONAL , | E [ bir=INDEFINITE ] yazara=writer+to da=also>thus | S sabır=patience | V gerekir=need:gerekmek .
      also: E2 L2 S2 V2 , E S V
      not: da > de @vowel-harmony / ta / gibi @fixed-pair(nasıl_ki,da)
    drawing-a-parallel.2:
      say: L2 nasıl_ki=just-as@just-as-with(nasıl_ki) | S2 [ bir=INDEFINITE ] şarkı=song | O2 anıları=memory-recollection+PLURAL | V2 canlandırabiliyorsa=evoke+can+CONDITIONAL , | S@subject-first tanıdık=familiar bir=INDEFINITE koku=smell-noun da=also>thus | V canlandırabilir=evoke+can .
      also: (L2 S2 O2) V2 , S V
    drawing-a-parallel.3:
      say: L2 nasıl_ki=just-as@just-as-with(nasıl_ki) | S2 parazitler=parasite+PLURAL | O2 ağacı=tree | V2 zayıflatırsa=weaken+CONDITIONAL , | S yalan_dolan=deceit da=also>thus | O dostluğu=friendship | M [ öyle=thus ] | V zayıflatır=weaken .
      also: (L2 S2 O2 / S2 L2 O2 / S2 O2 L2) V2 , S (O M) V
      not: zayıflatırsa > zayıflatmak / zayıflatan @verb-form-after(nasıl_ki,CONDITIONAL) / zayıflarsa @transitive-pair(zayıflamak,zayıflatmak)
    drawing-a-parallel.4:
      say: L2 nasıl_ki=just-as@just-as-with(nasıl_ki) | S2 [ ben=i ] | M2 selefimden=predecessor+my+from | V2 öğrendiysem=learn+PAST+CONDITIONAL , | S siz=you:siz de=also>thus | M benden=i+from | V öğreneceksiniz=learn+FUTURE .
      also: S2 (L2 M2) V2 , S M V
      not: öğrendiysem > öğrendiyse / öğrendiysen @verb-agrees / öğrenmek @verb-form-after(nasıl_ki,CONDITIONAL)
    drawing-a-parallel.5:
      say: S2 bitkilerin=plant+PLURAL+GENITIVE | O2 ışığa=light+to | V2 muhtaç=rely olduğu=rely+PART+PARTICIPLE | L2 gibi=like-similar>just-as@just-as-with(-duğu_gibi) , | S çocuklar=child+PLURAL [ da=also ] | M teselli=reassurance için=for | O anne_babalarına=parent+their+to | V muhtaçtır=rely .
      also:
        - S2 O2 V2 L2 , S O M V
        - S (M O) V , S2 O2 V2 L2
        - S , S2 O2 V2 L2 , M O V
    story.1:
      say: S Tom'un=tom+of yeni=new çırağı=apprentice+his , | O yanmış=burn:yanmak+PARTICIPLE sosuna=sauce+her+to | L2 sanki=as-if | S2 dünyanın=world+of sonu=end+its | V2 gelmiş=come>end-verb | L2b gibi=like-similar>as-if | V bakakaldı=stare .
    story.2:
      say: L2 nasıl_ki=just-as | S2 çocuk=child | O2 yürümeyi=walk | M2 düşe_kalka=fall+CONVERB | V2 öğrenirse=learn+CONDITIONAL , | S aşçı=cook-noun da=also>thus | M hata=mistake yapa_yapa=make+CONVERB>through | V öğrenir=learn .
    story.3:
      say: O simsiyah=black+completely bir=INDEFINITE tava=frying-pan | V çıkardı=take-out+he ; | O2 onu=it | C3 değerli=precious bir=INDEFINITE mücevhermiş=gem+be+EVIDENTIAL | L3 gibi=like-similar>as-if | V2 tutuyordu=hold .
      clauses: 2=main 3=under-2
    story.4:
      say: O bunu=this | T aşçılıktaki=cooking+in>cook-noun ilk=first günümde=day+my+on | V yaktım=burn+i , | S2 itfaiyeciler=firefighter+PLURAL | T2 iki_kez=twice | V2 gelmek=come | V2b zorunda=must kaldı=stay>must .
      clauses: 2=main
    story.5:
      say: S çırak=apprentice>she | V2 gülüp=laugh+CONVERB | M yeniden=again | V başladı=begin ; | T3 şimdi=now | P3 ocağın=stove+of üzerinde=over | S3 iki=two siyah=black tava=frying-pan | V3 asılı_duruyor=hang .
      clauses: 3=main
  questions:
    - Çırak neden üzgündü? | Sosu yakmıştı. | Tabak kırmıştı. | Tom ona bağırmıştı.
    - Eski tavayı kim mahvetmişti? | Tom. | Omar. | Nina.

degrees:
  title: Dereceler
  patterns:
    even-less-likely:
      name: Daha da uzak bir olasılığı dışlama
      shape:
        - bırakın V+meyi , O bile V+emez
        - V+mek şöyle dursun , O bile V+medi
      notes: let-alone-with(bırakın) let-alone-with(şöyle_dursun) word-after-noun(bile)
      forms:
        - hazırlamak → bırakın hazırlamayı
        - dilemek → dilemek şöyle dursun
    correcting-an-impression:
      name: Yanlış bir izlenimi düzeltme
      shape:
        - V+mek şöyle dursun , S V
        - S M+den çok C
      notes: far-from-with(şöyle_dursun) not-so-much-with(-den_çok)
      forms:
        - olmak → olmak şöyle dursun, olmak bir yana
        - şans → şanstan çok
  sentences:
    even-less-likely.1:
      say: S Omar=omar , | L2 bırakın=let-alone@let-alone-with(bırakın) | O2 özenli=elaborate bir=INDEFINITE akşam_yemeği=dinner | V2 hazırlamayı=prepare+ACCUSATIVE , | O yumurtayı=egg [ bile=even ] | M zar_zor=barely | V haşlayabiliyor=boil+can .
      also:
        - (S (L2 O2-V2)) , O M V
        - S O M V , L2 O2 V2
      not: hazırlamayı > hazırlamaya / hazırlıyor / hazırlamaktan @verb-takes-case(bırakın,ACCUSATIVE)
    even-less-likely.2:
      say: L2 bırakın=let-alone@let-alone-with(bırakın) | O2@repeat-left-out bütün=whole senaryoyu=screenplay , | O3 özeti=synopsis | V3 okumaya=read+DATIVE [ bile=even ] | S zamanım=time+my | V yok=exist+not>have+not+i .
      also:
        - O2 L2 , O3 V3 S V
        - O3 V3 S V , L2 O2
        - bırakın bütün senaryoyu, özeti bile okumaya zamanım yok.
        - bütün senaryoyu bırakın, özeti bile okumaya zamanım yok.
      not: senaryoyu > senaryonun / senaryodan / senaryoda @object-case(ACCUSATIVE)
    even-less-likely.3:
      say: L2 bırak=let-alone@let-alone-with(bırak) | O2@repeat-left-out deniz_kenarında=waterfront+at bir=INDEFINITE evi=house , | O banliyöde=suburb+in>suburban bir=INDEFINITE daireye=apartment+to [ bile=even ] | S paramız=money+our>afford+we | V yetmez=suffice+not>afford+can+not .
      also:
        - O2 L2 , O S V
        - O S V , L2 O2
        - (L2 O2) , S O V
        - S , L2 O2 , O V
    even-less-likely.4:
      say: L2 bırakın=let-alone@let-alone-with(bırakın) | O2@repeat-left-out [ bir=INDEFINITE ] amatörü=amateur , | S@subject-first [ bir=INDEFINITE ] profesyonel=professional-noun bile=even | M böyle=such [ bir=INDEFINITE ] hassasiyetle=precision+with | V çalışamazdı=work+can+not .
      also:
        - (L2 O2) , (S M) V
        - (S M) V , L2 O2
    even-less-likely.5:
      say: M2 affedilmez=inexcusable davranışı=behavior+his için=for | V2 özür=apologize dilemek=apologize+PART | L2 şöyle_dursun=let-alone:şöyle_dursun@let-alone-with(şöyle_dursun) , | T [ hiç=never ] | O pişmanlık=remorse [ bile=even ] | V göstermedi=show+not+he .
      also:
        - T O V , M2 V2 L2
        - affedilmez davranışı için özür dilemek şöyle dursun, hiç pişmanlık göstermedi bile.
      not: dilemek > diledi / dilemeye / dileyen @verb-form-before(şöyle_dursun,INFINITIVE)
    correcting-an-impression.1:
      say: S köylüler=villager+PLURAL | M2 düşmanca=hostile | V2 davranmak=act>be | L2 şöyle_dursun=far-from@far-from-with(şöyle_dursun) , | O bizi=we | O3 yemeklerini=meal+their | V3 paylaşmaya=share+DATIVE | V davet=invite etti=invite+PART .
      also: (S M2-V2-L2) (O O3-V3) V
      not: davranmak > davrandı / davranmaktan / davranmaya @verb-form-before(şöyle_dursun,INFINITIVE)
    correcting-an-impression.2:
      say: S bu=this yüzüğün=ring+of değeri=value+its | M maddi=financial olmaktan=be+than çok=much@not-so-much-with(-tan_çok) | C manevidir=sentimental:manevi+be .
      also: M C S
      not: olmaktan > olmak / olmaya / olmakta @not-so-much-with(-tan_çok)
    correcting-an-impression.3:
      say: S bu=this bürokratik=bureaucratic işlemler=procedure+PLURAL | O2 zaman=time | V2 kazandırmak=win+CAUSATIVE>save-economize | L2 şöyle_dursun=far-from@far-from-with(şöyle_dursun) , | O işimizi=work-noun+our | M son_derece=enormously | V zorlaştırıyor=complicate .
      also:
        - O2 V2 L2 , S O M V
        - (S O2-V2-L2) , M O V
    correcting-an-impression.4:
      say: S [ onun=her ] başarısı=success+her | M şanstan=luck+than çok=much@not-so-much-with(-tan_çok) , | Mb özenli=conscientious çalışmadan=work-noun:çalışma+from | V geliyor=come .
      also: M , Mb V S
      not: şanstan > şansa / şans @not-so-much-with(-tan_çok) / şansdan @form-by-previous-sound(-tan)
    correcting-an-impression.5:
      say: S kitabınız=book+your | C2 yüzeysel=superficial | V2 olmak=be | L2 şöyle_dursun=far-from@far-from-with(şöyle_dursun) , | M adaletsizlik=injustice hakkında=about | O derin=profound sorular=question+PLURAL | V gündeme_getiriyor=raise-question .
      also: C2 V2 L2 , S M O V
    story.1:
      say: S Nina=nina | T halka_açık=public ilk=first konferansından=lecture+her+from önce=before , | L2 bırakın=let-alone | V2 uyumayı=sleep , | V rahatlayamadı=relax+can+not bile=even .
    story.2:
      say: M konuşmaktan=speak+than çok=much , | O o=that eksantrik=eccentric profesörün=professor+of sorularından=question+PLURAL+from | V korkuyorum=fear-verb+i>afraid+be+i .
    story.3:
      say: "X@comment-first Nina'nın=nina+of>her korktuğu_başına_geldi=dismay:korktuğu_başına_gelmek : | S profesör=professor | T konferans=lecture boyunca=throughout | V kaşlarını_çattı=frown , | T2 sonra=then da=also>and | O2 elini=hand+his | V2 kaldırdı=raise:kaldırmak ."
      clauses: 2=main
    story.4:
      say: O2 araştırmasını=research+her | V2 eleştirmek=criticize | L2 şöyle_dursun=far-from , | O3 onu=it | C3 ufuk_açıcı=insightful | V3 bulduğunu=find+that-clause>call-name | V söyledi=say+he>call-name+he | L4 ve=and | O4 iş_birliği=collaboration>collaborate | V4 teklif=offer etti=offer+PART .
      clauses: 3=O 4=main
    story.5:
      say: X@comment-first meğer=turn-out:meğer | X2@particle-before-focus(sırf) sırf=only:sırf | O2 gözlüğünü=glasses+his | P2 trende=train+in | V2 unuttuğu=forget+he>leave-behind+he | L2 için=for>because | V kaşlarını_çatıyormuş=frown+EVIDENTIAL+he .
  questions:
    - Profesör ne yapmayı teklif etti? | Nina'yla çalışmayı. | Konferansını yayımlamayı. | Hatalarını düzeltmeyi.
    - Profesör neden kaşlarını çatıyormuş? | Gözlüğü yanında değilmiş. | İyi duyamıyormuş. | Başı ağrıyormuş.
