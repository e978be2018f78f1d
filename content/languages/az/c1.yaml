emphasis:
  title: Vurğulama
  patterns:
    singling-out:
      name: Şəxsi və ya əşyanı nəzərə çarpdırmaq
      shape: O məhz S V
      notes: single-out-with(məhz) focus-before-verb
    leading-up:
      name: Əsas fikrə zəmin hazırlamaq
      shape:
        - V+an C+dır
        - V+dığım şey C+dır
      notes: lead-up-with(-an) focus-last
      forms:
        - lazım olmaq → mənə lazım olan
        - istəmək → istədiyim şey
  sentences:
    singling-out.1:
      say: P köhnə=old körpünün=bridge+GENITIVE yaxınlığında=near | O daşlaşmış_qalığı=fossil+ACCUSATIVE | S@focus-before-verb [ məhz=precisely@single-out-with(məhz) ] Nina=nina | V tapdı=find .
      also: (P O S) V
      not: məhz Nina > Nina məhz @word-before-word(məhz,Nina) / məhz Ninanı / məhz Ninadır @subject-case(NOMINATIVE)
    singling-out.2:
      say: O2 bu=this dizaynı=design+ACCUSATIVE | C2 belə=such>so-degree gözəl=beautiful | V2@clause-before-main edən=make:etmək+NOMINALIZER | C@focus-last [ məhz=precisely@single-out-with(məhz) ] [ onun=its ] sadəliyidir=simplicity+be .
      clauses: 2=S
      also: bu dizaynı belə gözəl edən onun məhz sadəliyidir.
    singling-out.3:
      say: O2 studiyanı=studio+ACCUSATIVE | V2 bağlamaq=close istəyəndə=want+when-link+CONVERB | O məni=i+ACCUSATIVE | S@focus-before-verb [ məhz=precisely@single-out-with(məhz) ] siz=you:siz+POLITE | V arxayın_etdiniz=reassure .
      also:
        - O2 V2 S O V / S O2 V2 O V / O O2 V2 S V
        - O S V , O2 V2
      not: məhz siz > siz məhz @word-before-word(məhz,siz) / məhz sizsiniz / məhz sizin @subject-case(NOMINATIVE)
    singling-out.4:
      say: S [ biz=we ] | M böyük=big>large layihədə=project+on | T ilk_dəfə=first-time | P@focus-before-verb [ məhz=precisely@single-out-with(məhz) ] Tokioda=tokyo+in | V əməkdaşlıq_etdik=collaborate .
      also: (S M T P) V
      not: məhz Tokioda > Tokioda məhz @word-before-word(məhz,Tokioda) / məhz Tokio / məhz Tokioya @location-case(LOCATIVE)
    singling-out.5:
      say: O həmkarlarını=colleague+PLURAL+his+ACCUSATIVE | S [ onun=his ] tənqidi=criticism deyil=not@single-out-with(deyil) , | Sb@focus-before-verb kinayəsi=sarcasm+his | V incidir=offend .
      also:
        - S , Sb O V
        - həmkarlarını onun kinayəsi incidir, tənqidi deyil.
        - həmkarlarını tənqidi deyil, onun kinayəsi incidir.
    leading-up.1:
      say: E2 mənə=i+DATIVE | V2@clause-before-main lazım_olan=need+NOMINALIZER@lead-up-with(lazım_olan) | C@focus-last yaxşı=good havalandırılan=ventilation:havalandırmaq+PASSIVE geniş=spacious [ bir=INDEFINITE ] otaqdır=room+be .
      clauses: 2=S
      also:
        - mənə lazım olan geniş, yaxşı havalandırılan bir otaqdır.
        - mənə lazım olan yaxşı havalandırılan bir geniş otaqdır.
      not: mənə lazım_olan > mənə lazım_olmaq @lead-up-with(lazım_olan) / mən lazım_olan / məni lazım_olan @experiencer-case(DATIVE)
    leading-up.2:
      say: P2 Ninada=nina+in | M2 ən=most çox=much | V2 heyran_olduğumuz=admire+we+PARTICIPLE | S şey=thing>what@lead-up-with(şey) | C@focus-last [ onun=her ] çətin=difficult günlərdəki=day+PLURAL+in>times-period mətanətidir=resilience+be .
      clauses: 2=in-S
      also: M2 P2 V2 S C / (P2 M2) V2 C ~S
    leading-up.3:
      say: O2 tədqiqatçıları=researcher+PLURAL+ACCUSATIVE | V2@clause-before-main narahat_edən=worry-someone+NOMINALIZER@lead-up-with(narahat_edən) | C@focus-last çaylarımızda=river+PLURAL+our+in biomüxtəlifliyin=biodiversity+GENITIVE azalmasıdır=diminish+be>loss+be .
      clauses: 2=S
      also: tədqiqatçıları narahat edən biomüxtəlifliyin çaylarımızda azalmasıdır.
      not: narahat_edən > narahat_edir / narahat_etmək / narahat_edəndə @lead-up-with(narahat_edən)
    leading-up.4:
      say: T2 cansıxıcı=tedious iclasdan=meeting+ABLATIVE sonra=after | V2 istədiyim=want+i+PARTICIPLE | S yeganə=only-adj>all şey=thing@lead-up-with(yeganə_şey) | C@focus-last təmiz=clean>refreshing havada=outdoors:hava gəzməkdir=walk-noun:gəzmək+be .
      clauses: 2=in-S
      also:
        - cansıxıcı iclasdan sonra yeganə istədiyim şey təmiz havada gəzməkdir.
        - V2 S T2 C
        - yeganə istədiyim şey cansıxıcı iclasdan sonra təmiz havada gəzməkdir.
      not: istədiyim > istəyirəm / istəmək / istədim @relative-by-verb-form(istədiyim)
    leading-up.5:
      say: V2 etməli=do+should olduğunuz=be+you:siz+PARTICIPLE | S ilk=first>first-adv şey=thing>what@lead-up-with(ilk_şey) | C@focus-last mətbəxdəki=kitchen+in bütün=all>every cihazları=appliance+PLURAL+ACCUSATIVE elektrikdən_ayırmaqdır=unplug+be .
      clauses: 2=in-S
      also:
        - ilk etməli olduğunuz şey mətbəxdəki bütün cihazları elektrikdən ayırmaqdır.
        - etməli olduğunuz ilk şey bütün mətbəxdəki cihazları elektrikdən ayırmaqdır.
    story.1:
      say: S cənab_Silva=mr-silva | T hər=every səhər=morning | P2 bağından=garden+his+from | S2 daha=more>other bir=one şitilin=seedling+GENITIVE | V2 yoxa_çıxdığını=disappear+PARTICIPLE | V görürdü=see>discover .
      clauses: 2=O
    story.2:
      say: C əminəm=certain+be+i | L2 ki=that-clause , | O2 tərəvəzlərimi=vegetable+PLURAL+my | S2@focus-before-verb məhz=precisely sizin=your:sizin itiniz=dog | V2 məhv_edir=destroy .
      clauses: 2=O
    story.3:
      say: S Tom=tom | O2 sərin=chilly bir=INDEFINITE gecəni=night+ACCUSATIVE | M2 onunla=he+with birlikdə=together | P2 bağın=garden+GENITIVE keşiyində=watch:keşik | V2 keçirməyə=spend-time+INFINITIVE | M könülsüz=reluctantly | V razı_oldu=agree-consent .
      clauses: 2=O
    story.4:
      say: T2 gecəyarısı=midnight | V2@clause-before-main gördükləri=see+they+NOMINALIZER | P3 kahıya=lettuce+DATIVE tərəf=toward | V3 irəliləyən=march-verb:irəliləmək+PARTICIPLE | C ilbiz=snail ordusu=army | V idi=be+PAST .
      clauses: 2=S 3=in-C
    story.5:
      say: T ertəsi=next:ertəsi gün=day | R itdən=dog+ABLATIVE | M rəsmən=formal:rəsmən | V üzr_istədilər=apologize+they>apology | L2 və=and | R2 ona=it+DATIVE | O2 nəhəng=enormous bir=INDEFINITE sümük=bone | V2 verdilər=give+they>receive .
      clauses: 2=main
  questions:
    - Tərəvəzləri nə məhv edirdi? | İlbizlər. | Göyərçinlər. | Tomun iti.
    - Üzr istəməkdən başqa itə nə verdilər? | Sümük. | Top. | Ədyal.

whatever-happens:
  title: Nə olursa olsun
  patterns:
    no-matter-how:
      name: Dərəcənin fərq etmədiyini bildirmək
      shape: S nə qədər V+sa da , S V
      notes: no-matter-with(nə_qədər) fixed-pair(nə_qədər,-sa_da)
    covering-every-case:
      name: Bütün halları əhatə etmək
      shape:
        - nə V+ırsa V+sın , S V
        - V+sa da , V+masa da , S V
      notes: no-matter-with(-sa) whether-or-not-with(-sa_da_-masa_da)
      forms:
        - nə → nə olursa olsun
        - hara → hara getsə
  sentences:
    no-matter-how.1:
      say: S Sara=sara | M2@detail-before-description nə_qədər=how-much>no-matter+how@no-matter-with(nə_qədər) | C2 yorğun=tired | V2 olsa=be+CONDITIONAL da=although:da , | M xəstələri=patient+PLURAL+her ilə=with | T həmişə=always | C nəzakətlidir=tactful+be .
      also: (S M2 C2 V2 , / M2 C2 V2 , S) (M T) C / S (M T) C , M2 C2 V2
      not: olsa da > olur da / olmaq da @fixed-pair(nə_qədər,-sa_da) / olsa də @vowel-harmony
    no-matter-how.2:
      say: R2 [ mənə=i+DATIVE ] | M2@manner-before-verb nə_qədər=how-much>no-matter+much@no-matter-with(nə_qədər) | V2 yaltaqlansan=flatter+you+CONDITIONAL da=although:da , | O maşınımı=car+my+ACCUSATIVE | R [ sənə=you+DATIVE ] | V verməyəcəyəm=give+not+i>lend+not .
      also: (R2 M2) V2 , (O R) V / (O R) V , (R2 M2) V2
      not: yaltaqlansan > yaltaqlanırsan / yaltaqlanmaq @fixed-pair(nə_qədər,-sa_da) / yaltaqlansən @vowel-harmony
    no-matter-how.3:
      say: O2 balkonu=balcony+ACCUSATIVE | T2@time-before-verb nə_qədər=how-much>no-matter+how@no-matter-with(nə_qədər) tez-tez=often | V2 təmizləsək=clean-verb+we+CONDITIONAL də=although:də , | S göyərçinlər=pigeon+PLURAL | T həmişə=always | V qayıdır=return .
      also:
        - (O2 T2) V2 , (S T) V / S T V , (O2 T2) V2
        - S , (O2 T2) V2 , T V
      not: təmizləsək də > təmizləyirik də / təmizləmək də @fixed-pair(nə_qədər,-sə_də) / təmizləsək da @vowel-harmony
    no-matter-how.4:
      say: M2@detail-before-description nə_qədər=how-much>no-matter+how@no-matter-with(nə_qədər) | C2 ağlabatan=plausible | V2 səslənsə=sound-verb+CONDITIONAL də=although:də , | S jurnalist=journalist | O hər=every şayiəni=rumor+ACCUSATIVE | V yoxlamalıdır=check+must .
      also: S O V , M2 C2 V2 / S O , M2 C2 V2 , V / S , M2 C2 V2 , O V / M2 C2 V2 , O S V
    no-matter-how.5:
      say: S2 tapşırıq=task | M2@detail-before-description nə_qədər=how-much>no-matter+how@no-matter-with(nə_qədər) | C2 qorxuducu=daunting | V2 görünsə=seem+CONDITIONAL də=although:də , | S bu=this qadınlar=woman+PLURAL | O [ onu=it+ACCUSATIVE ] | V bitirəcəklər=finish .
      also: S2 M2 C2 V2 , O S V / S O V , S2 M2 C2 V2 / S , S2 M2 C2 V2 , O V
    covering-every-case.1:
      say: P2 işdə=work-noun+at | S2@subject-before-verb nə=what>whatever | V2 olursa=happen:olmaq+CONDITIONAL olsun=no-matter:olsun@no-matter-with(nə_olursa_olsun) , | T həmişə=always | R mənə=i+DATIVE | V sirrini_aça=confide bilərsən=can:bilmək+you .
      also: P2 S2 V2 , R T V / (T R) V , P2 S2 V2
      not: olursa olsun > olsun olursa / olur olsun / olursa olmaq @fixed-expression(nə_olursa_olsun)
    covering-every-case.2:
      say: O2 bu=this dahiyanə=ingenious mexanizmi=mechanism+ACCUSATIVE | S2@subject-before-verb [ hər=every>whoever ] kim=who>whoever | V2 layihələndiribsə=design-verb+CONDITIONAL@no-matter-with(-sə) , | M saatlar=clock+PLURAL haqqında=about | O çox=much [ şey=thing ] | V bilirmiş=know+EVIDENTIAL@hearsay-form .
      also: S2 O2 V2 , M O V
    covering-every-case.3:
      say: S2 nəticə=result | V2 xoşumuza_gəlsə=like:xoşuna_gəlmək+we də=whether:də , | V3 gəlməsə=like:xoşuna_gəlmək+not də=or:də@whether-or-not-with(gəlsə_də_gəlməsə_də) , | O hesab-fakturanı=invoice+ACCUSATIVE | V ödəməliyik=pay+must+we .
      clauses: 3=beside-2
      also: O V , S2 V2 , V3 / O , S2 V2 , V3 , V
      not: gəlməsə > gəlmir / deyil @whether-or-not-with(gəlsə_də_gəlməsə_də) / gəlmasa @vowel-harmony
    covering-every-case.4:
      say: S Mia=mia | P2@place-before-verb hara=where-to>wherever | V2 getsə=go+CONDITIONAL@no-matter-with(hara_getsə) , | M [ özü=self ilə=with ] | O rəsm_albomu=sketchbook və=and bir_neçə=a-few karandaş=pencil | V götürür=take .
      also:
        - P2 V2 , S M O V
        - Mia hara getsə, özü ilə bir neçə karandaş və rəsm albomu götürür.
        - S M O V , P2 V2
        - hara getsə, Mia özü ilə bir neçə karandaş və rəsm albomu götürür.
      not: getsə > getmək / gedən @no-matter-with(hara_getsə) / getsa @vowel-harmony
    covering-every-case.5:
      say: O2@object-before-verb hansı=which>whichever marşrutu=itinerary+ACCUSATIVE | V2 seçsəniz=choose+you:siz+CONDITIONAL@no-matter-with(-sə) [ də=PARTICLE ] , | P yarımadada=peninsula+on | O iki=two gecə=night | V keçirəcəksiniz=spend-time+you:siz .
      also: O2 V2 , O P V / (P O) V , O2 V2
    story.1:
      say: S Ömər=omar | R qızına=daughter+his+DATIVE | V söz_vermişdi=promise | L2 ki=that-clause , | S3@subject-before-verb nə=what>whatever | V3 olursa=happen:olmaq olsun=no-matter:olsun , | P2 onun=her şənliyində=party:şənlik+at | O2 gitara=guitar | V2 çalacaq=play-music+he .
      clauses: 2=O 3=under-2
    story.2:
      say: T həmin=that:həmin gün=day | M2@manner-before-verb nə_qədər=how-much>no-matter+how | V2 axtarsa=search da=although:da , | O gitarasını=guitar+his+ACCUSATIVE | V tapa=find bilmədi=can:bilmək+not+he .
    story.3:
      say: S2 alətin=instrument+your | V2 olsa=be>have da=whether:da , | V3 olmasa=be+not da=or:da , | S on=ten uşaq=child | O konsert=concert | V gözləyir=expect .
      clauses: 3=beside-2
    story.4:
      say: S o=he , | O qazanları=pot+PLURAL və=and taxta=wooden qaşıqları=spoon+PLURAL | V payladı=hand-out , | S2 bu=this hazırlıqsız=spontaneous:hazırlıqsız konsert=concert | O2 görünməmiş=phenomenal:görünməmiş uğur=success | V2 qazandı=win:qazanmaq>be .
      clauses: 2=main
    story.5:
      say: S bu=this>that , | T2 indiyədək=now+until>ever | P2 sənin=your qazanlarından=pot+PLURAL+from | V2 çıxan=exit+PARTICIPLE>come | C ən=most yaxşı=good şeydir=thing+be .
      clauses: 2=in-C
  questions:
    - Ömərin problemi nə idi? | Gitarasını itirmişdi. | Əlini zədələmişdi. | Mahnıları unutmuşdu.
    - Uşaqlar qazanlarla nə etdilər? | Musiqi çaldılar. | Şorba bişirdilər. | Qüllə qurdular.

hindsight:
  title: Geriyə baxanda
  patterns:
    another-present:
      name: Keçmiş başqa cür olsaydı, bu gün necə olardı
      shape: S V+saydı , indi S V+ardı
      notes: mixed-condition unreal-result-with(-ardı)
    deducing-the-past:
      name: Baş verəni təxmin etmək
      shape:
        - yəqin , S V+ıb
        - S V+mış ola bilər
      notes: past-deduction-with(-mış_ola_bilər) deduction-with(yəqin) hearsay-form
  sentences:
    another-present.1:
      say: L2 [ əgər=if ] | T2 dünən_gecə=last-night | O2 telefonuma=phone+my+DATIVE | V2 enerji_yığsaydım=charge-battery+i+CONDITIONAL , | T indi=now | V azmazdıq=lost:azmaq+not+we@mixed-condition .
      also: (L2 T2 O2) V2 , T V / T V , L2 (T2 O2) V2
    another-present.2:
      say: L2 [ əgər=if ] | O2 [ daha=more ] yaxşı=good ayaqqabı=shoe | V2 geyinsəydin=wear+you+CONDITIONAL , | T indi=now | P ayağında=foot+your+on | S qabar=blister | V olmazdı=be+not>have+not@mixed-condition .
      also: L2 O2 V2 , P T S V / (T P) S V , L2 O2 V2
      not: olmazdı > olmadı / yoxdur @unreal-result-with(-mazdı) / olmazdın @verb-agrees
    another-present.3:
      say: L2 [ əgər=if ] | O2 şagirdliyi=apprenticeship+ACCUSATIVE | V2 bitirsəydi=finish+CONDITIONAL , | S [ o=he ] | T bu_gün=today | C dülgər=carpenter | V olardı=be@mixed-condition .
      also: S , L2 O2 V2 , T C V / L2 S , O2 V2 , T C V / L2 O2 V2 , T S , C V / S T C V , L2 O2 V2
      not: olardı > oldu / olur @unreal-result-with(-ardı) / olərdi @vowel-harmony
    another-present.4:
      say: L2 [ əgər=if ] | O2 miraslarını=inheritance+their+ACCUSATIVE | V2 havaya_sovurmasaydılar=squander+not+they+CONDITIONAL , | S meyvə_bağı=orchard | T hələ_də=still | C onların=their>they+own-verb | V olardı=be@mixed-condition .
      also:
        - (L2 O2) V2 , (S T) C V / S T C V , L2 O2 V2
        - S , L2 O2 V2 , T C V
      not: olardı > oldu / olur @unreal-result-with(-ardı) / olardıq @verb-agrees
    another-present.5:
      say: S2 valideynləri=parent+PLURAL+her | M2 o_qədər=so-degree+much | V2 fədakarlıq_etməsəydi=sacrifice-verb:fədakarlıq_etmək+not+if , | S Sara=sara | T bu_gün=today | C həkim=doctor | V olardımı=be+QUESTION@mixed-condition ?
      also: S2 M2 V2 , T S C V / (S T) C V , S2 M2 V2 / S , S2 M2 V2 , T C V
    deducing-the-past.1:
      say: X yəqin=must-deduction@past-deduction-with(yəqin) , | O tortu=cake+ACCUSATIVE | S kimsə=someone | V yeyib=eat+EVIDENTIAL@hearsay-form , | L2 [ çünki=because ] | P2 hər_yerdə=everywhere | S2 qırıntı=crumb | V2 var=exist .
      also:
        - (X , S O / O , X , S / S , X , O) V , L2 P2 S2 V2 / P2 S2 V2 , X , (O S) V ~L2
        - (O S) V , X , L2 P2 S2 V2
    deducing-the-past.2:
      say: S pasportunun=passport+your+GENITIVE vaxtı=time | V bitmiş=end-verb+PERFECT>expire ola=be bilməz=can:bilmək+not@past-deduction-with(-miş_ola_bilməz) , | L2 [ çünki=because ] | O2 [ onu=it+ACCUSATIVE ] | T2 [ elə=only:elə ] keçən=last-previous il=year | V2 yeniləmisən=renew+you .
      also: S V , L2 T2 O2 V2
      not: bitmiş > bitdi / bitmək @past-deduction-with(-miş_ola_bilməz) / bitmış @vowel-harmony
    deducing-the-past.3:
      say: S [ mən=i ] | O2 ofisi=office+ACCUSATIVE | V2 yığışdırarkən=tidy-verb+while+CONVERB | O qəbzi=receipt+ACCUSATIVE | V itirmiş=misplace+PERFECT ola=be bilərəm=may:bilmək@past-deduction-with(-miş_ola_bilərəm) .
      also: (S O2-V2 O) V
      not: itirmiş > itirdim / itirmək @past-deduction-with(-miş_ola_bilərəm) / itirmişəm @one-verb-changes
    deducing-the-past.4:
      say: S radiatorlar=radiator+PLURAL | C soyuqdur=cold+be , | L2 deməli=so:deməli+must-deduction@past-deduction-with(deməli) , | S2 istilik_sistemi=heating | T2 gecə=night | V2 dayanıb=stop+EVIDENTIAL@hearsay-form .
      clauses: 2=main
      also:
        - S C , L2 , T2 S2 V2
        - S C , S2 , L2 , T2 V2
        - S C , (S2 T2) V2 ~L2
    deducing-the-past.5:
      say: S alpinistlər=mountaineer+PLURAL | M çətin=difficult relyefə=terrain+DATIVE görə=because-of | V geri_qayıtmış=turn-back+PERFECT ola=be bilərlər=may:bilmək@past-deduction-with(-mış_ola_bilər) .
      also: M S V
      not: ola bilərlər > olur bilərlər / olmaq bilərlər @past-deduction-with(-mış_ola_bilər) / ola bilərik @verb-agrees
    story.1:
      say: S Mia=mia | P studiyasının=studio+her+GENITIVE qapısında=door+at | O bir=one dəstə=bouquet:dəstə bənövşə=violet | V tapdı=find , | L2 amma=but | S2 heç_bir=none qeyd=note | V2 yox=not+exist:yox idi=PAST .
      clauses: 2=main
    story.2:
      say: X yəqin=must-deduction , | S utancaq=timid:utancaq bir=INDEFINITE pərəstişkar=admirer | O2 onları=they+ACCUSATIVE | R2 sənin=you üçün=for | V2 qoyub=leave-behind+CONVERB | V qaçıb=run>run-away .
    story.3:
      say: P2 işə=work-noun+to | T2 vaxtında=on-time | V2 gəlsəydim=come+if+i , | T indi=now | S3 onun=he+GENITIVE>it | C3 kim=who | V3 olduğunu=be+PARTICIPLE | V bilərdim=know+i .
      clauses: 3=O
    story.4:
      say: S onlar=they | T bütün=all günü=day | V fərziyyə_irəli_sürdülər=speculate , | T2 axırda=eventually>until | R4 Sara=sara üçün=for | V4 aldığı=buy+PARTICIPLE | O3 hədiyyəni=gift+ACCUSATIVE | V3 axtaran=look-for+PARTICIPLE | S2 Ömər=omar | V2 içəri_cumdu=rush-in .
      clauses: 2=main 3=in-S2 4=in-O3
    story.5:
      say: X yəqin=must-deduction , | O2 ayaqqabımın_bağını=shoelace+my+ACCUSATIVE | V2 bağlayarkən=tie+while+CONVERB | O gülləri=flower+PLURAL+ACCUSATIVE | P burada=here | V qoymuşam=leave-behind+i !
  questions:
    - Güllər əslində kimin üçün idi? | Sara üçün. | Mia üçün. | Nina üçün.
    - Ömər, çox güman ki, gülləri niyə yerə qoymuşdu? | Ayaqqabısının bağını bağlamaq üçün. | Telefona cavab vermək üçün. | Açarlarını axtarmaq üçün.

saying-it-briefly:
  title: Yığcam danışmaq
  patterns:
    act-after-act:
      name: Ardıcıl işləri qısaca bağlamaq
      shape:
        - S O V+ıb V
        - S O V+dıqdan sonra V
      notes: linking-verb-form(-ıb) after-with(-dıqdan_sonra) shared-subject
    accompanying-circumstance:
      name: Eyni vaxtda gedən işi əlavə etmək
      shape:
        - S O V+araq V
        - S V+a V+a V
      notes: accompanying-with(-araq) doubling shared-subject
      forms:
        - tutmaq → tutaraq
        - deyinmək → deyinə-deyinə
  sentences:
    act-after-act.1:
      say: S xanım_Novak=ms-novak | O2 müqavilənin=contract+GENITIVE hər=every səhifəsini=page+ACCUSATIVE | V2 diqqətlə_yoxladıqdan=scrutinize+CONVERB | L2 sonra=after@after-with(-dıqdan_sonra) , | X nəhayət=finally , | O [ onu=it+ACCUSATIVE ] | V imzaladı=sign .
      also: O2 V2 L2 S , X , O V / (S O2-V2-L2) O , X , V / O2 V2 L2 , X , S O V
      not: diqqətlə_yoxladıqdan > diqqətlə_yoxlayan / diqqətlə_yoxlamaq / diqqətlə_yoxladıq @after-with(-dıqdan_sonra)
    act-after-act.2:
      say: S [ mən=i ] | P2 Kanadada=canada+in | V2@clause-before-main böyüdüyümdən=grow-up+because@reason-with(-düyümdən) | O uzun=long , soyuq=cold qışlara=winter+PLURAL+DATIVE | V öyrəşmişəm=accustomed:öyrəşmək .
      also:
        - P2 V2 S O V
        - mən Kanadada böyüdüyümdən soyuq, uzun qışlara öyrəşmişəm.
    act-after-act.3:
      say: O2 mətbəxi=kitchen+ACCUSATIVE | V2 təmir_etdikdən=renovate+CONVERB | L2 sonra=after@after-with(-dikdən_sonra) | M yeni=new mebelə=furniture+for | S pulumuz=money+our | V qalmadı=remain+not .
      also: O2 V2 L2 S (M V)
      not: təmir_etdikdən > təmir_etmək / təmir_edən @after-with(-dikdən_sonra) / təmir_etdıqdan @vowel-harmony
    act-after-act.4:
      say: S tədqiqatçılar=researcher+PLURAL | O2 kifayət_qədər=enough nümunə=specimen | V2 toplayıb=collect+CONVERB@linking-verb-form(toplayıb) | P laboratoriyaya=laboratory+to | V qayıtdılar=return .
      also: O2 V2 S P V / S O2 V2 V P
      not: toplayıb > toplamaq / toplayır @linking-verb-form(toplayıb) / toplayib @vowel-harmony
    act-after-act.5:
      say: S Tom=tom | T2 bir_dəfə=once | V2 aldadıldıqdan=cheat-swindle+PASSIVE+CONVERB | L2 sonra=after@after-with(-dıqdan_sonra) | T [ indi=now ] | O qeyri-adi_dərəcədə=unusually ucuz=cheap təkliflərdən=offer-noun+PLURAL+ABLATIVE | V ehtiyat_edir=wary:ehtiyat_etmək .
      also:
        - T2 V2 L2 (S T) O V / (S T2-V2-L2) O T V
        - T S T2 V2 L2 O V / S T T2 V2 L2 O V
    accompanying-circumstance.1:
      say: S Leo=leo | O2 biletini=ticket+his+ACCUSATIVE | P2 [ bir=one ] əlində=hand+in | V2 bərk_tutaraq=clutch+CONVERB@accompanying-with(-araq) | P platforma=platform boyunca=along | V qaçırdı=run .
      also: (S (O2 P2)-V2) P V / S P (O2 P2) V2 V / S P V , (O2 P2) V2
      not: bərk_tutaraq > bərk_tutmaq @accompanying-with(-araq) / bərk_tutərək @vowel-harmony / bərk_tutaraqdı @word-never-changes(tutaraq)
    accompanying-circumstance.2:
      say: S [ biz=we ] | S2 barmaqlarımız=finger+PLURAL+our | M2 soyuqdan=cold-noun+because-of | V2 keyimiş=numb halda=state:hal+in@accompanying-with(-miş_halda) | O son=last avtobusu=bus+ACCUSATIVE | V gözləyirdik=wait .
      also:
        - (S (S2 M2)-V2 O) V
        - S O V , (S2 M2) V2
    accompanying-circumstance.3:
      say: S iki=two yaşlı=elderly dost=friend | O2 gəncliklərini=youth+their+ACCUSATIVE | V2 yada_salaraq=reminisce+CONVERB@accompanying-with(-araq) | P bağda=garden+in | V oturmuşdu=sit .
      also:
        - (S O2-V2 P) V
        - (S P) V , O2 V2
      not: yada_salaraq > yada_salmaq / yada_salmağı @accompanying-with(-araq) / yada_salərək @vowel-harmony
    accompanying-circumstance.4:
      say: P2 pəncərəmin=window+my+GENITIVE qabağında=in-front>outside-of | S2 maşınlar=car+PLURAL | V2 siqnal_verərkən=honk+while+CONVERB@accompanying-with(-ərkən) | O fikrimi=idea+my>concentrate | M işə=work-noun+DATIVE | V cəmləyə=concentrate:cəmləmək bilmirəm=can:bilmək+not+i .
      also: (P2 S2) V2 (O M) V / O M V (P2 S2) V2
    accompanying-circumstance.5:
      say: S sərnişinlər=passenger+PLURAL | M2 uzun=long gecikməyə=delay+DATIVE görə=because-of>about | V2 deyinə-deyinə=grumble+CONVERB@accompanying-with(deyinə-deyinə) | P havasız=stuffy qatardan=train+from | V düşdülər=leave:düşmək .
      also:
        - (S M2-V2 P) V
        - S P V , M2 V2
      not: deyinə-deyinə > deyinə / deyinmək / deyinir-deyinə @accompanying-with(deyinə-deyinə)
    story.1:
      say: S Tom=tom | T2 gecə=night | O2 restoranı=restaurant+ACCUSATIVE | V2 bağladıqdan=close+CONVERB | L2 sonra=after | P3 qutuların=box+PLURAL+GENITIVE arasında=among | S3 nəyinsə=something+GENITIVE | V3@subject-as-owner xışıldadığını=rustle+PARTICIPLE | V eşitdi=hear .
      clauses: 3=O
    story.2:
      say: S2 ürəyi=heart+his | V2 döyünə-döyünə=pound-beat+CONVERB , | M əlində=hand+his+in tava=frying-pan | P səsə=noise+DATIVE tərəf=toward | V oğrun-oğrun_getdi=creep+he .
    story.3:
      say: M oğru=thief əvəzinə=instead-of | O2 bir=one tikə=piece çörəyi=bread+ACCUSATIVE | V2 gəmirən=gnaw+PARTICIPLE | O sahibsiz=stray pişik_balası=kitten | V tapdı=find+he .
      clauses: 2=in-O
    story.4:
      say: S balaca=small:balaca qonaq=guest | O2 Tomun=tom+GENITIVE ən=most yaxşı=good balığını=fish+ACCUSATIVE | V2 yeyib=eat+CONVERB | P onun=his papağında=hat+in | V yuxuya_getdi=fall-asleep .
    story.5:
      say: S balaca=tiny qurman=gourmet | T indi=now | Tb hər=every axşam=evening | P orada=there | V şam_edir=dine | L2 və=and | T2 bir_dəfə=once də=even:də>never | O2 hesab=bill | V2 ödəməyib=pay+not .
      clauses: 2=main
  questions:
    - Səs salan nə idi? | Pişik balası. | Oğru. | Kirpi.
    - Qonaq harada yuxuya getdi? | Tomun papağında. | Qutuda. | Tavada.

reports:
  title: Hesabatlar
  patterns:
    naming-an-action:
      name: Hərəkəti isim kimi işlətmək
      shape: S+ın V+ması O V
      notes: action-as-noun-with(-ma) owner-case(GENITIVE) possessive-ending
      forms:
        - teatr söküldü → teatrın sökülməsi
        - avadanlıq yoxlanır → avadanlığın yoxlanması
    formal-links:
      name: Fikirləri rəsmi üslubda bağlamaq
      shape:
        - M ilə əlaqədar S V
        - M+a əsasən S V
        - M baxımından S C+dır
      notes: formal-link-with(ilə_əlaqədar) postposition-takes-case(əsasən,DATIVE)
  sentences:
    naming-an-action.1:
      say: S köhnə=old körpünün=bridge+GENITIVE bərpası=restoration+POSSESSIVE@action-as-noun-with(bərpası) | T ən_azı=at-least:ən_azı iki=two il=year | V çəkəcək=take-time+FUTURE .
      not: körpünün bərpası > körpünün bərpa @possessive-ending / körpünü bərpası @owner-case(GENITIVE) / bərpası körpünün @owner-before-thing
    naming-an-action.2:
      say: S teatrın=theater+GENITIVE sökülməsi=demolish+PASSIVE+VERBAL_NOUN>demolition@action-as-noun-with(-mə) | P yerli=local sakinlər=resident+PLURAL arasında=among | O şikayət=complaint dalğası=wave | V doğurdu=provoke .
      also: P S O V
      not: sökülməsi > sökülmək / söküldü @action-as-noun-with(-mə) / sökülmə @possessive-ending
    naming-an-action.3:
      say: S avadanlığın=equipment+GENITIVE müntəzəm=regular yoxlanması=check+PASSIVE+VERBAL_NOUN>inspection@action-as-noun-with(-ma) | O qəza=accident ehtimalını=likelihood+ACCUSATIVE | M xeyli=substantially | V azaldır=reduce .
      also:
        - O S M V
        - S M O V
      not: yoxlanması > yoxlanmaq / yoxlanır @action-as-noun-with(-ma) / yoxlanma @possessive-ending
    naming-an-action.4:
      say: S [ bizim=our ] universitetlə=university+with əməkdaşlığımız=collaboration+our | O yeni=new [ bir=INDEFINITE ] növün=species+GENITIVE kəşfinə=discovery+DATIVE@action-as-noun-with(kəşf) | V gətirib_çıxardı=lead-to .
      also:
        - universitetlə bizim əməkdaşlığımız yeni bir növün kəşfinə gətirib çıxardı.
        - bizim universitetlə əməkdaşlığımız bir yeni növün kəşfinə gətirib çıxardı.
    naming-an-action.5:
      say: S bərə=ferry reyslərinin=service-transport+PLURAL+GENITIVE dayandırılması=suspension@action-as-noun-with(-ma) | O bir_neçə=a-few kəndi=village+ACCUSATIVE | M tamamilə=completely | V təcrid_edib=isolated:təcrid_etmək .
      also:
        - O S M V
        - S M O V
    formal-links.1:
      say: M konstruksiyanın=structural:konstruksiya+GENITIVE zədələnməsi=damage:zədələnmə ilə=with əlaqədar=in-view-of:əlaqədar@formal-link-with(ilə_əlaqədar) | S kitabxana=library | T qeyri-müəyyən_müddətə=indefinitely | C bağlı=closed | V qalacaq=remain+FUTURE .
      also:
        - S M T C V / M T S C V
        - S T C V M / S T M C V
    formal-links.2:
      say: S [ mən=i ] | T2 keçən=last-previous həftə=week | V2 göndərdiyiniz=send+you:siz+PARTICIPLE | M hesab-faktura=invoice ilə_bağlı=with-regard-to@formal-link-with(ilə_bağlı) | V yazıram=write .
      clauses: 2=in-M
      also: T2 V2 M S V
      not: hesab-faktura ilə_bağlı > ilə_bağlı hesab-faktura @word-after-noun(ilə_bağlı) / hesab-fakturaya ilə_bağlı / hesab-fakturanı ilə_bağlı @postposition-takes-case(ilə_bağlı,NOMINATIVE)
    formal-links.3:
      say: M texniki=technical nasazlıq=malfunction səbəbindən=owing-to@formal-link-with(səbəbindən) | S [ biz=we ] | O qəbulunuzu=appointment+your+ACCUSATIVE | V təxirə_salmalı=postpone+must olduq=be+PAST .
      also:
        - (M S O) V
        - S O V M
    formal-links.4:
      say: M yeni=new qaydalara=rule+PLURAL+DATIVE əsasən=in-accordance-with:əsasən@formal-link-with(əsasən) | S bütün=all ərizəçilər=applicant+PLURAL | O eyni=same meyarlara=criterion+PLURAL+DATIVE | V cavab_verməlidirlər=meet-satisfy+must .
      also:
        - S M O V
        - S O V M
      not: qaydalara > qaydalar / qaydalardan / qaydaları @postposition-takes-case(əsasən,DATIVE)
    formal-links.5:
      say: M xərc=cost-noun baxımından=in-terms-of@formal-link-with(baxımından) | S iki=two variant=option arasındakı=between fərq=difference | C cüzidir=negligible+be .
      also: S M C
      not: xərc baxımından > baxımından xərc @word-after-noun(baxımından) / xərcə baxımından / xərcdən baxımından @postposition-takes-case(baxımından,NOMINATIVE)
    story.1:
      say: S Ninanın=nina+GENITIVE hesabatı=report | V göstərdi=show | L2 ki=that-clause , | S2 yabanı=wild:yabanı bitki_örtüyünün=vegetation+GENITIVE təmizlənməsi=removal:təmizlənmə | M2 şəhərin=town+GENITIVE arıları=bee+PLURAL üçün=for | C2 zərərlidir=detrimental+be .
      clauses: 2=O
    story.2:
      say: M bu=this nəticələri=result+PLURAL+ACCUSATIVE nəzərə_alaraq=in-view-of , | S3 çöl_çiçəklərinin=wildflower+PLURAL+GENITIVE | V3 bitə=flourish:bitmək biləcəyi=can:bilmək+PARTICIPLE | O2 bir=INDEFINITE çəmən=meadow | V2 salmağı=create:salmaq+INFINITIVE | V tövsiyə_edirəm=recommend+i .
      clauses: 2=O 3=in-O2
    story.3:
      say: M maliyyə=financial məhdudiyyətləri=constraint+PLURAL səbəbindən=owing-to | S şəhər=town | X yalnız=only | S2 ən=most çox=much arısı=bee | V2 olan=be+PARTICIPLE>with | R bağ=garden üçün=for | O mükafat=prize | V təklif_edə=offer bildi=can:bilmək .
      clauses: 2=in-R
    story.4:
      say: T qırx=forty bağın=garden+GENITIVE sistemli=methodical yoxlanmasından=inspection:yoxlanma sonra=after | S münsiflər=judge-contest+PLURAL | O qərarlarını=decision+their+ACCUSATIVE | V elan_etdilər=announce .
    story.5:
      say: S qalib=winner | T2 apreldən=april+ABLATIVE bəri=since | O3 otu=grass+ACCUSATIVE | V3 biçməyi=cut:biçmək+INFINITIVE | X2 sadəcə=simply | V2 unudan=forget+PARTICIPLE | C Ömər=omar | V oldu=be+PAST .
      clauses: 2=in-C 3=O2
  questions:
    - Şəhər niyə çəmən salmadı? | Pul çatmırdı. | Torpaq çatmırdı. | Hesabata şübhə edirdi.
    - Ömər niyə qalib gəldi? | Otu biçməmişdi. | Qızılgül əkmişdi. | Arı almışdı.

careful-claims:
  title: Ehtiyatlı fikirlər
  patterns:
    tendencies-and-appearances:
      name: Meyil və təəssüratı bildirmək
      shape:
        - S çox vaxt V
        - görünür , S V
      notes: tendency-with(çox_vaxt) seeming-with(görünür) seeming-with(deyəsən)
    partial-denial:
      name: Fikri qismən inkar etmək
      shape:
        - S heç də həmişə C deyil
        - məsələ onda deyil ki , …
      notes: partial-denial-with(heç_də) negative-concord(heç_də)
  sentences:
    tendencies-and-appearances.1:
      say: P2 oturaq=sedentary işdə=job+in | V2 işləyən=work+PARTICIPLE | S insanlar=people | T çox_vaxt=often:çox_vaxt>tend@tendency-with(çox_vaxt) | M bel=back-body ağrısından=pain+from və=and yorğunluqdan=fatigue+from | V əziyyət_çəkirlər=suffer .
      clauses: 2=in-S
      also:
        - T P2 V2 S M V / P2 V2 S M T V
        - oturaq işdə işləyən insanlar çox vaxt yorğunluqdan və bel ağrısından əziyyət çəkirlər.
        - çox vaxt oturaq işdə işləyən insanlar yorğunluqdan və bel ağrısından əziyyət çəkirlər.
      not: çox_vaxt > çox_vaxtdan / çox_vaxta / çox_vaxtın @fixed-expression(çox_vaxt)
    tendencies-and-appearances.2:
      say: X görünür=seem@seeming-with(görünür) , | S yeni=new dərman=medicine | O2 ciddi=serious əlavə_təsir=side-effect | V2 yaratmadan=create+without+CONVERB>cause+without | O ağrını=pain+ACCUSATIVE | V yüngülləşdirir=alleviate .
      also:
        - (X , S / S , X ,) (O2-V2 O) V
        - S (O2-V2 O) V , X
      not: görünür > görünmək / görünürəm / görünəndir @seeming-with(görünür)
    tendencies-and-appearances.3:
      say: M2 tez=quickly | V2 qərar_verməli=decide+must olanda=be+when-link+CONVERB | S [ mən=i ] | T adətən=usually>tend@tendency-with(adətən) | O intuisiyama=intuition+my+DATIVE | V etibar_edirəm=trust .
      also:
        - (M2-V2 S T) O V / S T O V M2 V2
        - (M2-V2 S) O T V
    tendencies-and-appearances.4:
      say: P bu=this tabloda=painting+in , | X deyəsən=seem:deyəsən@seeming-with(deyəsən) , | P2 tarladan=field+from | V2 qayıdan=return+PARTICIPLE | S kəndli=peasant ailəsi=family | V təsvir_edilib=portray+PASSIVE .
      clauses: 2=in-S
      also: X , P P2 V2 S V / P P2 V2 S V , X
      not: deyəsən > deyəsiniz / deyəm / deyəsəndir @word-never-changes(deyəsən)
    tendencies-and-appearances.5:
      say: S2 dərslər=lesson+PLURAL | C2 uzun=long və=and yeknəsəq=monotonous | V2 olanda=be+when-link+CONVERB | S tələbələr=student+PLURAL | O xəyala_dalmağa=daydream+DATIVE | C daha=more meyilli=prone>likely@tendency-with(meyilli) | V olurlar=be .
      also:
        - S S2 C2 V2 O C V
        - dərslər yeknəsəq və uzun olanda tələbələr xəyala dalmağa daha meyilli olurlar.
        - tələbələr dərslər yeknəsəq və uzun olanda xəyala dalmağa daha meyilli olurlar.
    partial-denial.1:
      say: S bahalı=expensive:bahalı materiallar=material+PLURAL | T heç_də=anything-but@partial-denial-with(heç_də_həmişə) həmişə=always>necessarily | M ucuzlardan=cheap+PLURAL+than | C [ daha=more ] davamlı=durable | V olmur=be+not .
      also:
        - S M T C V / T S M C V
        - bahalı materiallar həmişə ucuzlardan daha davamlı olmur.
        - bahalı materiallar ucuzlardan həmişə daha davamlı olmur.
      not: olmur > olur / olar @negative-concord(heç_də) / olmuram @verb-agrees
    partial-denial.2:
      say: S məsələ=matter | C onda=that+in | V deyil=not+COPULA@partial-denial-with(məsələ_onda_deyil_ki) | L2 ki=that-clause , | S2 [ mən=i ] | O2 heç_nəyə=nothing+DATIVE>cynical | V2 inanmıram=believe+not>cynical , | X3 sadəcə=simply , | E3 [ mənə=i+DATIVE ] | S3 inandırıcı=credible dəlil=evidence | C3 lazımdır=need .
      clauses: 2=C 3=main
      also: S C V L2 , S2 O2 V2 , E3 , X3 , S3 C3
    partial-denial.3:
      say: S2 şirkətin=company+GENITIVE | M2 qanunən=legally | V2 edə=do bildiyi=can:bilmək+PARTICIPLE | S hər_şey=everything | X [ heç_də=anything-but@partial-denial-with(heç_də) ] | C etik=ethical | V deyil=not+COPULA .
      clauses: 2=in-S
      also: (S2 M2) V2 (S X) C V / X S2 M2 V2 S C V
    partial-denial.4:
      say: S [ biz=we ] | C tam=entirely@partial-denial-with(tam_əmin_deyilik) əmin=convinced | V deyilik=not+COPULA | L2 ki=that-clause , | S2 üstünlüklər=advantage+PLURAL | O2 çatışmazlıqları=drawback+PLURAL+ACCUSATIVE | V2 üstələyir=outweigh .
      clauses: 2=O
      also: S C V L2 , O2 S2 V2
      not: deyilik > yoxuq @word-for-this-sense(deyil,yox) / deyil / deyiləm @verb-agrees
    partial-denial.5:
      say: S ən=most bilikli=knowledgeable mütəxəssislər=expert+PLURAL | T [ heç_də=anything-but@partial-denial-with(heç_də_həmişə) ] həmişə=always | C ən=most yaxşı=good müəllim=teacher | V olmurlar=be+not .
      also: T S C V
      not: olmurlar > olurlar @negative-concord(heç_də) / olurlar yox @negative-in-verb / olmuruq @verb-agrees
    story.1:
      say: S Leo=leo | M nigaran=apprehensive halda=state:hal+in | R Saradan=sara+ABLATIVE | Mb romanının=novel+his+GENITIVE ilk=first fəsli=chapter haqqında=about | O səmimi=candid rəyini=opinion+her+ACCUSATIVE | V soruşdu=ask>ask-request .
    story.2:
      say: S məsələ=matter | C onda=that+in | V deyil=not+COPULA | L2 ki=that-clause , | S2 fəsil=chapter | C2 pisdir=bad+be , | X3 sadəcə=simply>but , | S3 qəhrəmanın=heroine:qəhrəman+your | T3 çox_vaxt=often:çox_vaxt>tend | M3 yaman=terribly kinayəli=sarcastic | V3 danışır=speak .
      clauses: 2=C 3=main
    story.3:
      say: S bu=this>that , | X hələ=yet>necessarily | C qüsur=flaw demək=mean | V deyil=not+COPULA , | L2 çünki=because | S2 o=she | X2 həm_də=also:həm_də | T2 hər=every gün=day | O2 həyat=life | V2 xilas_edir=save .
    story.4:
      say: S Sara=sara | V oxumağa=read davam_etdi=continue | L2 və=and | V2 gördü=see>discover | L3 ki=that-clause , | E3 qəhrəmanın=heroine:qəhrəman+GENITIVE | S3 gitaralı=guitar+with , huşsuz=forgetful bir=INDEFINITE əri=husband | V3 var=exist>have .
      clauses: 2=main 3=O2
    story.5:
      say: X@comment-first yaxşı_düşünəndə=on-reflection , | S o=she , | C hədsiz=immense səbirli=patience+with , çox=very fəhmli=perceptive bir=INDEFINITE qadına=woman+DATIVE | V oxşayır=seem:oxşamaq .
  questions:
    - Sara əvvəlcə nəyi tənqid edir? | Qəhrəmanın kinayəsini. | Süjetin ləngliyini. | Uzun təsvirləri.
    - Sara niyə fikrini dəyişir? | Qəhrəmanda özünü tanıyır. | Leo fəsli yenidən yazır. | Ömər kitabı tərifləyir.

negotiating:
  title: Danışıqlar
  patterns:
    setting-terms:
      name: Razılaşmanın şərtlərini qoymaq
      shape:
        - S V , bu şərtlə ki , S V+sın
        - S V+maq şərtilə V
      notes: provided-with(bu_şərtlə_ki) provided-with(şərtilə) subjunctive-for-unreal
    taking-precautions:
      name: Ehtiyat tədbiri görmək
      shape:
        - V , birdən S V+ar
        - S V+malı , əks halda S V
      notes: in-case-with(birdən) otherwise-with(əks_halda) otherwise-with(yoxsa)
  sentences:
    setting-terms.1:
      say: S [ biz=we ] | O müqaviləni=contract+ACCUSATIVE | V imzalayarıq=sign , | L2 bu_şərtlə_ki=provided-that>on-condition-that@provided-with(bu_şərtlə_ki) , | O2 su_borularını=plumbing+ACCUSATIVE | V2 təmir_edəsiniz=repair+you:siz+OPTATIVE .
      also: O S V , L2 , O2 V2
      not: təmir_edəsiniz > təmir_etdiniz / təmir_etmək / təmir_edən @verb-form-after(bu_şərtlə_ki,OPTATIVE)
    setting-terms.2:
      say: S [ mən=i ] | O növbəmi=shift+my+ACCUSATIVE | M səninlə=you+with | V dəyişərəm=swap , | L2 bu_şərtlə_ki=provided-that@provided-with(bu_şərtlə_ki) , | T2 əvvəlcədən=beforehand | R2 menecerə=manager+DATIVE | V2 xəbər_verəsən=tell:xəbər_vermək+you+OPTATIVE .
      also: (S O M) V , L2 , (T2 R2) V2
    setting-terms.3:
      say: S ziyarətçilər=visitor+PLURAL | O2 təhlükəsizlik=safety qaydalarına=rule+PLURAL+DATIVE | V2 əməl_etmək=comply+INFINITIVE | L2 şərtilə=on-condition-that@provided-with(şərtilə) | P laboratoriyaya=laboratory+DATIVE | V girə=enter bilərlər=may-allowed:bilmək .
      also:
        - (S O2-V2-L2 P) V / S P V , O2 V2 L2
        - ziyarətçilər təhlükəsizlik qaydalarına əməl etsə, laboratoriyaya girə bilərlər.
      not: əməl_etmək şərtilə > əməl_edirlər şərtilə / əməl_etsə şərtilə @verb-form-before(şərtilə,INFINITIVE) / şərtilə əməl_etmək @word-before-word(etmək,şərtilə)
    setting-terms.4:
      say: S [ o=she ] , | O evini=house+her+ACCUSATIVE | C2 kitabxanaya=library+DATIVE | V2 çevrilmək=become:çevrilmək+INFINITIVE | L2 şərtilə=on-condition-that@provided-with(şərtilə) | R şəhərə=town+DATIVE | V vəsiyyət_etdi=bequeath .
      also: S , (O C2-V2-L2 R) V / C2 V2 L2 S , (O R) V / S , O R V , C2 V2 L2
    setting-terms.5:
      say: S bank=bank | O layihəni=project+ACCUSATIVE | V maliyyələşdirəcək=finance-verb , | L2 bu_şərtlə_ki=provided-that@provided-with(bu_şərtlə_ki) , | O2 [ ona=it+DATIVE ] | S2 təcrübəli=experienced mühəndis=engineer | V2 nəzarət_etsin=oversee+IMPERATIVE .
      also: (S O) V , L2 , (O2 S2) V2
      not: nəzarət_etsin > nəzarət_etdi / nəzarət_etmək / nəzarət_edən @verb-form-after(bu_şərtlə_ki,IMPERATIVE)
    taking-precautions.1:
      say: O sazişin=agreement+GENITIVE [ bir=one ] nüsxəsini=copy+ACCUSATIVE | V saxlayın=keep+IMPERATIVE , | L2 birdən=in-case@in-case-with(birdən) | S2 podratçı=contractor | V2 fikrini_dəyişər=change-mind .
      also: O V , S2 L2 V2 / (L2 S2) V2 , O V
      not: fikrini_dəyişər > fikrini_dəyişmək / fikrini_dəyişən @in-case-with(birdən_dəyişər) / fikrini_dəyişərəm @verb-agrees
    taking-precautions.2:
      say: S [ biz=we ] | O bronu=booking+ACCUSATIVE | T bu_gün=today | V təsdiqləməliyik=confirm+must , | L2 yoxsa=otherwise@otherwise-with(yoxsa) | O2 behimizi=deposit+our+ACCUSATIVE | V2 itirəcəyik=lose+we>forfeit .
      clauses: 2=main
      also: (S O T) V , L2 O2 V2
      not: yoxsa > yoxdur / əgər / üçün @otherwise-with(yoxsa)
    taking-precautions.3:
      say: S [ mən=i ] | O bir_neçə=a-few nümunə=sample | V gətirmişəm=bring , | L2 birdən=in-case@in-case-with(birdən) | S2 müştərilər=client+PLURAL | O2 rəngləri=color+PLURAL+ACCUSATIVE | V2 müqayisə_etmək=compare istəyərlər=want .
      also: S O V , S2 L2 O2 V2 / (L2 S2) O2 V2 , S O V
    taking-precautions.4:
      say: S [ sən=you ] | P bu=this bazarda=market+at | V çənə_döyməlisən=haggle+must , | L2 yoxsa=otherwise@otherwise-with(yoxsa) | M2 iki_dəfə=twice çox=much | V2 ödəyəcəksən=pay+you .
      clauses: 2=main
      also: P S V , L2 M2 V2
      not: yoxsa > yoxdur / əgər / ilə @otherwise-with(yoxsa)
    taking-precautions.5:
      say: X [ zəhmət_olmasa=please ] , | O tələblərinizi=requirement+PLURAL+your | M aydın=clearly | V ifadə_edin=express>formulate , | L2 əks_halda=otherwise:əks_halda@otherwise-with(əks_halda) | T2 [ lap=EMPHASIS ] əvvəldən=outset+from | S2 anlaşılmazlıqlar=misunderstanding+PLURAL | V2 yaranacaq=arise>exist .
      clauses: 2=main
      also:
        - (X , O / O , X ,) M V , L2 (T2 S2) V2
        - O M V , X , L2 (T2 S2) V2
    story.1:
      say: S Mia=mia | O cənab_Silvanın=mr-silva+GENITIVE boş=empty emalatxanasını=workshop+ACCUSATIVE | V kirayələmək=rent-verb istəyirdi=want , | L2 amma=but | V2 qorxurdu=fear-verb | L3 ki=that-clause , | S3 qiymət=price | C3 hədsiz_baha=prohibitive | V3 olar=be .
      clauses: 2=main 3=O2
    story.2:
      say: O incə_işlənmiş=elaborate bir=INDEFINITE çıxış=speech | V hazırladı=prepare+she | L2 ki=so-that:ki , | X2 birdən=in-case | M2 onunla=he+with | V2 çənə_döyməli=haggle+must olar=be .
    story.3:
      say: O oradan=there+from>it | M pulsuz=for-free | V istifadə_edə=use bilərsiniz=may-allowed:bilmək+you:siz , | L2 bu_şərtlə_ki=provided-that>on-condition-that , | T2 bazar_günləri=sunday+PLURAL | M2 mənimlə=i+with | O2 çay=tea | V2 içəsiniz=drink+you:siz .
    story.4:
      say: X gərək=should>must | V icazə_verəsiniz=let+you:siz , | O2 tortu=cake+ACCUSATIVE | S2 mən=i | V2 gətirim=bring , | L3 yoxsa=otherwise | O3 təklifinizi=offer-noun+your+ACCUSATIVE | V3 qəbul_edə=accept bilmərəm=can:bilmək+not+i .
      clauses: 2=O 3=main
    story.5:
      say: S onların=their bazar_günü=sunday çay=tea süfrəsi=table:süfrə | S2 Mianın=mia+GENITIVE | T2 heç_vaxt=never | V2 gecikmədiyi=late:gecikmək+not+PARTICIPLE | C yeganə=only-adj görüş=appointment:görüş | V oldu=become .
      clauses: 2=in-C
  questions:
    - Cənab Silva əvəzində nə istəyir? | Bazar günləri həmsöhbət. | Bağda kömək. | Cüzi kirayə haqqı.
    - Mia nəyi şərt qoyur? | Tortu özü gətirməyi. | Divarları rəngləməyi. | Müqavilə imzalamağı.

drama:
  title: Gərgin anlar
  patterns:
    instant-succession:
      name: Dərhal bir-birini izləyən hadisələr
      shape:
        - S təzəcə V+mışdı ki , S V
        - S V+ar V+maz S V
      notes: as-soon-as-with(-mışdı_ki) fixed-pair(təzəcə,ki)
      forms:
        - çatmaq → çatar-çatmaz
        - almaq → alar-almaz
    not-until-then:
      name: Bir işin nə qədər gec olduğunu vurğulamaq
      shape:
        - yalnız V+andan sonra S V
        - S V+mayınca S V+maz
      notes: only-after-with(yalnız) until-with(-mayınca)
  sentences:
    instant-succession.1:
      say: S [ biz=we ] | P kanoeyə=canoe+into | T təzəcə=no-sooner@as-soon-as-with(təzəcə) | V minmişdik=take-transport+PAST_PERFECT>climb | L2 ki=than:ki , | S2 [ o=it ] | V2 batmağa=sink-verb başladı=begin .
      also:
        - (S P T) V L2 , S2 V2
        - biz kanoeyə təzəcə minmişdik ki, başladı batmağa.
      not: minmişdik ki > minmişdik kimi / minmişdik üçün @fixed-pair(təzəcə,ki) / minəcəyik ki @tense-matches-time
    instant-succession.2:
      say: S2 fırtına=storm | P2 şəhərə=town+to | V2 çatar-çatmaz=reach+no-sooner+CONVERB@as-soon-as-with(çatar-çatmaz) | S işıqlar=light-lamp+PLURAL | V yanıb-sönməyə=flicker:yanıb-sönmək başladı=begin .
      also:
        - S S2 P2 V2 V / P2 S2 V2 S V
        - fırtına şəhərə çatar-çatmaz işıqlar başladı yanıb-sönməyə.
      not: çatar-çatmaz > çatmaz-çatar / çatar-çatar / çatmaq-çatmaz @as-soon-as-with(çatar-çatmaz)
    instant-succession.3:
      say: S [ mən=i ] | O darvazanı=gate+ACCUSATIVE | T təzəcə=no-sooner>hardly@as-soon-as-with(təzəcə) | V açmışdım=open+PAST_PERFECT | L2 ki=when-link:ki , | S2 azğın=ferocious [ bir=INDEFINITE ] qaz=goose | O2 mənə=i+DATIVE | V2 hücum_etdi=attack .
      also:
        - (S O T) V L2 , (S2 O2) V2
        - mən darvazanı təzəcə açmışdım ki, bir azğın qaz mənə hücum etdi.
        - mən darvazanı təzəcə açmışdım ki, mənə bir azğın qaz hücum etdi.
    instant-succession.4:
      say: S2 [ onlar=they ] | O2 səhmləri=share-stock+PLURAL+ACCUSATIVE | V2 alar-almaz=buy+no-sooner+CONVERB@as-soon-as-with(alar-almaz) | S qiymət=price | V kəskin_düşdü=plummet .
      also: S S2 O2 V2 V
    instant-succession.5:
      say: S Tom=tom | O balığı=fish+ACCUSATIVE | P masaya=table+DATIVE | T təzəcə=no-sooner>barely@as-soon-as-with(təzəcə) | V qoymuşdu=put+PAST_PERFECT | L2 ki=when-link:ki , | S2 pişik=cat | O2 [ onun=it+GENITIVE ] | V2 üstünə_atıldı=pounce .
      also:
        - S (O P T) V L2 , S2 O2 V2
        - O S (P T) V L2 , S2 O2 V2
      not: qoymuşdu ki > qoymuşdu kimi / qoymuşdu üçün @fixed-pair(təzəcə,ki) / qoyacaq ki @tense-matches-time
    not-until-then.1:
      say: X2 yalnız=only@only-after-with(yalnız) | O2 [ pulu=money+ACCUSATIVE ] | V2 ödəyəndən=pay+CONVERB | L2 sonra=after | C3 nə_qədər=how-much>how sadəlövh=naive | V3 olduğumu=be+i+PARTICIPLE | V anladım=realize+i .
      clauses: 3=O
      also: ((X2 O2)-V2-L2 C3-V3) V / (X2 O2) V2 L2 V C3 V3
      not: ödəyəndən > ödəyən / ödəmək / ödəyənə @after-with(-əndən_sonra)
    not-until-then.2:
      say: S [ biz=we ] | O qalanın=castle+GENITIVE siluetini=silhouette+ACCUSATIVE | X2 yalnız=only>not+until@only-after-with(yalnız) | S2 duman=fog | V2 çəkiləndən=clear-disperse+CONVERB | L2 sonra=after | V gördük=see .
      also: (S O X2-S2-V2-L2) V
      not: çəkiləndən > çəkilən / çəkilmək / çəkilənə @after-with(-əndən_sonra)
    not-until-then.3:
      say: S direktor=director | O2 rüşvət=bribe | V2 aldığını=take:almaq+PARTICIPLE | T@focus-before-verb yalnız=only@only-after-with(yalnız) uzun=long araşdırmadan=investigation+ABLATIVE sonra=after | V etiraf_etdi=admit .
      clauses: 2=O
      also: (S O2-V2 T) V
      not: araşdırmadan > araşdırma / araşdırmaya / araşdırmanı @postposition-takes-case(sonra,ABLATIVE)
    not-until-then.4:
      say: S2 torpaq=soil | M2 kifayət_qədər=enough | V2 isinməyincə=warm:isinmək+until+CONVERB@until-with(-məyincə) | S bu=this toxumlar=seed+PLURAL | V cücərməyəcək=sprout+not .
      also: S (S2-M2-V2 V)
    not-until-then.5:
      say: S [ siz=you-plural ] | O bütün=whole mənzərəni=panorama+ACCUSATIVE | X2 yalnız=only@only-after-with(yalnız) | P2 zirvəyə=summit+to | V2 çatanda=reach+when-link+CONVERB | V görəcəksiniz=see .
      also: (S O X2-P2-V2) V
    story.1:
      say: S Leo=leo | P körpüyə=bridge+to | T təzəcə=no-sooner | V çatmışdı=reach | L2 ki=than:ki , | P2 çayda=river+in | O2 kiçik=small bir=INDEFINITE əl=hand | V2 gördü=see+he .
    story.2:
      say: S o=he , | M qeyri-ixtiyari=instinctively | P buz_kimi=icy suya=water+into | V atıldı=plunge:atılmaq | L2 və=and | M2 var_gücü_ilə=fiercely:var_gücü_ilə | M2b axına=current-water+DATIVE qarşı=against | V2 çarpışdı=fight:çarpışmaq .
      clauses: 2=main
    story.3:
      say: X2 yalnız=only | M2 üzüb=swim | V2 geri=back qayıdandan=return+CONVERB | L2 sonra=after | V gördü=see>notice+he | L3 ki=that-clause , | O3 iri=large bir=INDEFINITE gəlinciyi=doll+ACCUSATIVE | V3 xilas_edib=rescue+he .
      clauses: 3=O
    story.4:
      say: S2 Saranın=sara+GENITIVE balaca=small:balaca qızı=daughter | M2 göz_yaşları=tear+PLURAL içində=in | P2 ona=he+DATIVE tərəf=toward | V2 qaçana=run+CONVERB | L2 qədər=until | S vəziyyət=situation | C gülünc=ludicrous | V görünürdü=seem .
    story.5:
      say: T bütün=all günü=day | O bu=this>that gəlinciyi=doll+ACCUSATIVE | V axtarırdı=search+she , | L2 ona_görə_də=so | T2 indi=now | S2 sən=you | C2 onun=her qəhrəmanısan=hero+be .
      clauses: 2=main
  questions:
    - Leo çaydan nə çıxardı? | Gəlincik. | Uşaq. | İt.
    - Buna ən çox kim sevindi? | Saranın qızı. | Tomun kiçik bacısı. | Mianın müdiri.

likeness:
  title: Bənzətmə
  patterns:
    imagined-likeness:
      name: Xəyali bir şeyə bənzətmək
      shape: S elə V ki , sanki S V
      notes: as-if-with(sanki) as-if-with(elə_bil)
    drawing-a-parallel:
      name: Paralel aparmaq
      shape:
        - S necə V+ırsa , S də elə V
        - S V+dığı kimi , S də V
      notes: just-as-with(kimi) fixed-pair(necə,elə) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S [ o=he ] , | M həmkarları=colleague+PLURAL+his ilə=with | Mb elə=thus:elə | V danışır=speak>talk | L2 [ ki=that-clause ] , | X2 sanki=as-if@as-if-with(sanki) | S2 [ onlar=they ] | C2 [ onun=his ] tabeliyindədirlər=subordinate:tabelik+in+be .
      also: S , M Mb V L2 , S2 X2 C2
      not: sanki > kimi / qədər / üçün @as-if-with(sanki)
    imagined-likeness.2:
      say: S [ o=she ] , | M özündənrazı_halda=smugly | V gülümsədi=smile , | L2 sanki=as-if@as-if-with(sanki) | O2 cavabı=answer-noun+ACCUSATIVE | T2 [ lap=EMPHASIS ] əvvəldən=beginning:əvvəl+from | V2 bilirdi=know+she .
      also:
        - S , M V , (L2 O2 T2) V2
        - M V , L2 S , (O2 T2) V2
    imagined-likeness.3:
      say: M@manner-before-verb niyə=why | O mənə=i+DATIVE | Mb elə=thus:elə | V baxırsan=look+you | L2 [ ki=that-clause ] , | X2 sanki=as-if@as-if-with(sanki) | O2 nəzakətsiz=insensitive [ bir=INDEFINITE ] söz=word>something | V2 demişəm=say+i ?
      also:
        - O M Mb V L2 , X2 O2 V2
        - niyə mənə elə baxırsan ki, sanki bir nəzakətsiz söz demişəm?
    imagined-likeness.4:
      say: S köhnə=old paltaryuyan_maşın=washing-machine | M elə=thus:elə | V guruldayır=rumble | L2 [ ki=that-clause ] , | X2 elə_bil=as-if:elə_bil@as-if-with(elə_bil) | P2 mətbəxdən=kitchen+through | S2 qatar=train | V2 keçir=pass .
      also: S M V L2 , (X2 S2 P2 / P2 X2 S2) V2
      not: elə_bil > elə_bilmək / belə_bilir / elə_bilən @fixed-expression(elə_bil)
    imagined-likeness.5:
      say: S [ biz=we ] | O sudan=water+ABLATIVE | M elə=thus:elə | V istifadə_edirik=use | L2 [ ki=that-clause ] , | X2 sanki=as-if@as-if-with(sanki) | S2 planetimizin=planet+our+GENITIVE resursları=resource+PLURAL | C2 hüdudsuzdur=limitless+be .
      also: (S O) M V L2 , (X2 S2) C2
      not: sanki > kimi / qədər / görə @as-if-with(sanki)
    drawing-a-parallel.1:
      say: E2 qaçışçıya=runner+DATIVE | S2 dözümlülük=stamina | V2@clause-before-main lazım_olduğu=need+PARTICIPLE | L2 kimi=like-similar>just-as@just-as-with(kimi) , | E yazıçıya=writer+DATIVE [ da=also>thus ] | S səbir=patience | C lazımdır=need .
      also:
        - S2 E2 V2 L2 , E S C / E , E2 S2 V2 L2 , S C / E S C , E2 S2 V2 L2
        - qaçışçıya dözümlülük lazım olduğu kimi, səbir yazıçıya da lazımdır.
      not: lazım_olduğu kimi > lazım_olmaq kimi / lazım_olur kimi @verb-form-before(kimi,PARTICIPLE) / kimi lazım_olduğu @word-before-word(olduğu,kimi)
    drawing-a-parallel.2:
      say: S2 mahnı=song | O2 xatirələri=memory-recollection+PLURAL+ACCUSATIVE | V2@clause-before-main oyada=evoke bildiyi=can:bilmək+PARTICIPLE | L2 kimi=like-similar>just-as@just-as-with(kimi) , | S tanış=familiar qoxu=smell-noun da=also>thus | V oyada=evoke bilər=can:bilmək .
      also:
        - O2 S2 V2 L2 , S V / S2 L2 S O2 V ~V2
        - S2 V2 L2 , S O2 V / S , S2 V2 L2 , O2 V
        - S S2 L2 O2 V ~V2
    drawing-a-parallel.3:
      say: S2 parazitlər=parasite+PLURAL | O2 ağacı=tree+ACCUSATIVE | M2@manner-before-verb necə=how>just-as@just-as-with(necə) | V2 zəiflədirsə=weaken+CONDITIONAL , | S hiylə=deceit [ də=also ] | O dostluğu=friendship+ACCUSATIVE | M elə=thus:elə | V zəiflədir=weaken .
      also:
        - (M2 S2 O2 / S2 M2 O2 / S2 O2 M2) V2 , S O M V
        - (M2 S2 O2 / S2 M2 O2 / S2 O2 M2) V2 , (S M O / M S O) V
        - parazitlər ağacı necə zəiflədirsə, hiylə dostluğu elə də zəiflədir.
        - necə parazitlər ağacı zəiflədirsə, elə də hiylə dostluğu zəiflədir.
      not: zəiflədirsə > zəiflətmək / zəiflədən @form-needed(CONDITIONAL) / zəiflədirsa @vowel-harmony
    drawing-a-parallel.4:
      say: S2 [ mən=i ] | M2 sələfimdən=predecessor+my+from | V2@clause-before-main öyrəndiyim=learn+PARTICIPLE | L2 kimi=like-similar>just-as@just-as-with(kimi) , | S siz=you:siz+POLITE [ də=also>thus ] | M məndən=i+from | V öyrənəcəksiniz=learn+FUTURE .
      also:
        - S , S2 M2 V2 L2 , M V / S M V , S2 M2 V2 L2
        - mən sələfimdən öyrəndim, siz də məndən öyrənəcəksiniz.
      not: öyrəndiyim > öyrəndim / öyrənmək @verb-form-before(kimi,PARTICIPLE) / öyrəndiyi @verb-agrees
    drawing-a-parallel.5:
      say: S2 bitkilər=plant+PLURAL | O2 işığa=light+DATIVE | V2@clause-before-main möhtac_olduğu=rely:möhtac_olmaq+PARTICIPLE | L2 kimi=like-similar>just-as@just-as-with(kimi) , | S uşaqlar=child+PLURAL [ da=also ] | M valideynlərinin=parent+PLURAL+their+GENITIVE təsəllisinə=reassurance+DATIVE | C möhtacdırlar=rely:möhtac+be .
      also: S , S2 O2 V2 L2 , M C / S M C , S2 O2 V2 L2
    story.1:
      say: S Tomun=tom+GENITIVE yeni=new şagirdi=apprentice | O yanmış=burn-intransitive>burn sousuna=sauce+her+DATIVE | M elə=thus:elə | V baxırdı=look>stare | L2 ki=that-clause , | X2 sanki=as-if | S2 dünyanın=world+GENITIVE sonu=end | V2 çatmışdı=arrive>end-verb .
    story.2:
      say: S2 uşaq=child | O2 yeriməyi=walk:yerimək | M2 yıxıla-yıxıla=fall:yıxılmaq+by | V2 öyrəndiyi=learn+PARTICIPLE | L2 kimi=like-similar>just-as , | S aşpaz=cook-noun da=also>thus | M səhvlərindən=mistake+PLURAL+from | V öyrənir=learn .
    story.3:
      say: S o=he , | O qapqara=completely+black:qapqara bir=INDEFINITE tava=frying-pan | V çıxardı=take-out , | O2 onu=it+ACCUSATIVE | M2 qiymətli_daş=gem kimi=like-similar>as-if | V2 tutmuşdu=hold .
      clauses: 2=main
    story.4:
      say: O bunu=this+ACCUSATIVE | T aşpazlığımın=cooking+my+GENITIVE>cook-noun ilk=first günündə=day+on | V yandırmışdım=burn+i , | S2 yanğınsöndürənlər=firefighter+PLURAL | T2 iki_dəfə=twice | V2 gəlməli=come+must olmuşdular=be+PAST_PERFECT .
      clauses: 2=main
    story.5:
      say: S qız=she:qız | V2 gülüb=laugh+CONVERB | T yenidən=again:yenidən | V başladı=begin , | T3 indi=now | P3 plitənin=stove+GENITIVE üzərində=over | S3 iki=two qara=black tava=frying-pan | V3 asılıb=hang+PASSIVE .
      clauses: 3=main
  questions:
    - Şagird niyə dilxor idi? | Sousu yandırmışdı. | Boşqabı sındırmışdı. | Tom onun üstünə qışqırmışdı.
    - Köhnə tavanı kim korlamışdı? | Tom. | Ömər. | Nina.

degrees:
  title: Dərəcələr
  patterns:
    even-less-likely:
      name: Daha az mümkün olanı istisna etmək
      shape: S V+a bilmir , o ki qaldı V+a
      notes: let-alone-with(o_ki_qaldı) let-alone-with(bir_yana)
    correcting-an-impression:
      name: Yanlış təəssüratı düzəltmək
      shape:
        - S nəinki V+mır , əksinə , V
        - S C+dan daha çox C+dır
      notes: far-from-with(əksinə) not-so-much-with(-dan_daha_çox)
  sentences:
    even-less-likely.1:
      say: S Ömər=omar | O yumurtanı=egg+ACCUSATIVE [ belə=even:belə ] | M güclə=barely | V qaynada=boil:qaynatmaq bilir=can:bilmək , | L2 o_ki_qaldı=let-alone@let-alone-with(o_ki_qaldı) | O2 təmtəraqlı=elaborate:təmtəraqlı şam_yeməyi=dinner | V2 hazırlaya=prepare+OPTATIVE .
      also:
        - O S M V , L2 O2 V2
        - S M O V , L2 O2 V2
      not: o_ki_qaldı > o_ki_qalır / bu_ki_qaldı / o_ki_qaldım @fixed-expression(o_ki_qaldı)
    even-less-likely.2:
      say: M bütün=whole ssenari=screenplay bir_yana=let-alone:bir_yana@let-alone-with(bir_yana) , | O2 xülasəni=synopsis+ACCUSATIVE | V2 oxumağa=read+INFINITIVE+DATIVE [ belə=even:belə ] | S vaxtım=time+my | V yoxdur=not+exist:yox>not+have .
      also:
        - bütün ssenari bir yana, xülasəni belə oxumağa vaxtım yoxdur.
        - bütün ssenari bir yana, xülasəni oxumağa vaxtım belə yoxdur.
        - O2 V2 S V , M
      not: bir_yana > bir_yanı / iki_yana / bir_yanın @fixed-expression(bir_yana)
    even-less-likely.3:
      say: M sahildə=waterfront+on ev=house bir_yana=let-alone:bir_yana@let-alone-with(bir_yana) , | O şəhərətrafı=suburban mənzilə=apartment+DATIVE [ belə=even:belə ] | S pulumuz=money+our>we+afford | V çatmır=reach+not>afford+not .
      also:
        - M , S O V
        - O S V , M
    even-less-likely.4:
      say: S hətta=even peşəkar=professional-noun [ da=also ] | M belə=such dəqiqliklə=precision+with | V işləyə=work bilməzdi=can:bilmək+not , | Sb@long-phrase-last o_ki_qaldı=let-alone@let-alone-with(o_ki_qaldı) həvəskar=amateur .
      also:
        - M S V , Sb
        - peşəkar da belə dəqiqliklə işləyə bilməzdi, o ki qaldı həvəskar.
        - belə dəqiqliklə peşəkar da işləyə bilməzdi, o ki qaldı həvəskar.
      not: o_ki_qaldı > o_ki_qalacaq / bu_ki_qaldı / o_ki_getdi @fixed-expression(o_ki_qaldı)
    even-less-likely.5:
      say: M2 bağışlanmaz=inexcusable davranışına=behavior+his+DATIVE görə=because-of>for | V2 üzr_istəmək=apologize+INFINITIVE | L2 bir_yana=let-alone:bir_yana@let-alone-with(bir_yana) , | S [ o=he ] | T heç_vaxt=never | O peşmanlıq=remorse [ belə=even:belə ] | V bildirmədi=express:bildirmək+not>show+not .
      also:
        - S , M2 V2 L2 , T O V
        - S T O V , M2 V2 L2
    correcting-an-impression.1:
      say: S kənd_sakinləri=villager+PLURAL | L nəinki=far-from:nəinki@far-from-with(nəinki) | V düşmənçilik_etmədilər=hostile:düşmənçilik_etmək+not , | L2 əksinə=but-rather , | O2 bizi=we+ACCUSATIVE | P2 süfrələrinə=table:süfrə+their>meal+share | V2 dəvət_etdilər=invite .
      clauses: 2=main
      also: S L V , L2 , P2 O2 V2 / S V , L2 , (O2 P2) V2 ~L
      not: əksinə > yoxsa / çünki / əksindən @fixed-pair(nəinki,əksinə)
    correcting-an-impression.2:
      say: S bu=this üzüyün=ring+GENITIVE dəyəri=value | M maddi=financial:maddi olmaqdan=be+than [ daha=more ] çox=much@not-so-much-with(-dan_daha_çox) | C mənəvidir=sentimental+be .
      not: olmaqdan > olmaq / olmağa / olmaqda @not-so-much-with(-dan_daha_çox)
    correcting-an-impression.3:
      say: S bu=this bürokratik=bureaucratic prosedurlar=procedure+PLURAL | L nəinki=far-from:nəinki@far-from-with(nəinki) | O vaxta=time+DATIVE | V qənaət_etmir=save-economize+not , | L2 əksinə=but-rather , | O2 işimizi=work-noun+our+ACCUSATIVE | M2 hədsiz_dərəcədə=enormously | V2 çətinləşdirir=complicate .
      clauses: 2=main
      also:
        - S (L O) V , L2 , (O2 M2) V2
        - S O V , L2 , O2 M2 V2 ~L
    correcting-an-impression.4:
      say: S [ onun=her ] uğuru=success | M@standard-before-adjective bəxtdən=luck+than [ daha=more ] çox=much@not-so-much-with(-dən_daha_çox) | Mb vicdanlı=conscientious zəhmətdən=work-noun:zəhmət+from | V irəli_gəlir=come:irəli_gəlmək .
      not: bəxtdən > bəxt / bəxtə / bəxtin @not-so-much-with(-dən_daha_çox)
    correcting-an-impression.5:
      say: S kitabınız=book+your | X heç_də=far-from@far-from-with(heç_də) | C səthi=superficial | V deyil=not+COPULA , | L2 [ əksinə=but-rather ] , | M2 ədalətsizlik=injustice haqqında=about | O2 dərin=profound suallar=question+PLURAL | V2 doğurur=provoke>raise-question .
      clauses: 2=main
      also:
        - S C V , L2 , M2 O2 V2 ~X
        - X S C V , L2 , M2 O2 V2
    story.1:
      say: T ilk=first açıq=public:açıq mühazirəsindən=lecture+her+ABLATIVE əvvəl=before | S Nina=nina , | M yatmaq=sleep bir_yana=let-alone:bir_yana , | V dincələ=relax belə=even:belə bilmirdi=can:bilmək+not .
    story.2:
      say: S mən=i | M danışmaqdan=speak+than daha=more çox=much | O o=that əcaib=eccentric professorun=professor+GENITIVE suallarından=question+PLURAL+ABLATIVE | V qorxuram=fear-verb>afraid .
    story.3:
      say: S professor=professor | T bütün=whole mühazirə=lecture boyu=throughout | V qaşlarını_çatdı=frown , | T2 sonra=then | O3 əlini=hand+his+ACCUSATIVE | V3 qaldırıb=raise+CONVERB | O2 Ninanı=nina+ACCUSATIVE>her | V2 təlaşa_saldı=dismay:təlaşa_salmaq .
      clauses: 2=main 3=under-2
    story.4:
      say: S o=he , | O tədqiqatı=research+ACCUSATIVE | L nəinki=far-from:nəinki | V tənqid_etmədi=criticize+not , | L2 əksinə=but-rather , | O2 onu=it+ACCUSATIVE | C2 dərin_mənalı=insightful | V2 adlandırdı=call-name | L3 və=and | O3 əməkdaşlıq=collaboration>collaborate | V3 təklif_etdi=offer .
      clauses: 2=main 3=main
    story.5:
      say: M yalnız=only ona_görə=so>because | V qaşlarını_çatırmış=frown+he+EVIDENTIAL | L2 ki=that-clause , | O2 eynəyini=glasses+his+ACCUSATIVE | P2 qatarda=train+in | V2 unudubmuş=forget+EVIDENTIAL>leave-behind .
  questions:
    - Professor nə təklif etdi? | Nina ilə birlikdə işləməyi. | Mühazirəni dərc etməyi. | Səhvləri düzəltməyi.
    - Professor niyə qaşlarını çatırdı? | Eynəyi yanında deyildi. | Yaxşı eşitmirdi. | Başı ağrıyırdı.
