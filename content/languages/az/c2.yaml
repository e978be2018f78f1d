understatement:
  title: Üstüörtülü ifadə
  patterns:
    double-negative:
      name: Əksini inkar etməklə təsdiq
      shape:
        - S C+sız deyil
        - S qeyri-mümkün deyil
      notes: double-negative negation-with(deyil)
    dry-irony:
      name: İncə istehza ilə danışmaq
      shape:
        - O+ı C adlandırmaq çətindir
        - S heç də C deyil
      notes: understatement-with(çətin_ki) understatement-with(heç_də)
  sentences:
    double-negative.1:
      say: T ilin=year+GENITIVE bu=this vaxtında=time+at | S qiymətlərin=price+PLURAL+GENITIVE qalxıb-enməsi=fluctuate+VERBAL_NOUN | C qeyri-adi=unusual [ hal=case ] | V deyil=not+COPULA@double-negative .
      also:
        - S T C V
        - qiymətlərin ilin bu vaxtında qalxıb-enməsi qeyri-adi hal deyil.
      not: deyil > yoxdur / xeyr @negation-with(deyil) / deyilik @verb-agrees
    double-negative.2:
      say: S təklifiniz=proposal+your | C əsassız=merit:əsas+without | V deyil=not+COPULA@double-negative , | L2 amma=but | O2 daha=more real=realistic büdcə=budget | V2 tələb_edir=require>need .
      clauses: 2=main
      also: S O2 V2 , L2 C V
      not: deyil > yoxdur / xeyr @negation-with(deyil) / deyilsiniz @verb-agrees
    double-negative.3:
      say: S iki=two ailə=family arasında=between barışıq=reconciliation | T [ hətta=even ] indi=now də=also | C qeyri-mümkün=impossible | V deyil=not+COPULA@double-negative .
      also:
        - T S C V / S C V , T
        - hətta indi iki ailə arasında barışıq qeyri-mümkün deyil.
        - iki ailə arasında barışıq hətta indi qeyri-mümkün deyil.
    double-negative.4:
      say: V deyə=say bilmərəm=can:bilmək+not+i | L2 ki=that-clause , | M2 tələbəlik=student:tələbəlik illərim=year+PLURAL+my üçün=for | V2 darıxmıram=nostalgia:darıxmaq+not+i@double-negative .
      clauses: 2=O
      also: M2 V2 V ~L2
    double-negative.5:
      say: S [ biz=we ] | M belə=such məşəqqətli=arduous səyahətin=journey+GENITIVE risklərindən=risk+PLURAL+ABLATIVE | C xəbərsiz=unaware | V deyilik=not+COPULA@double-negative .
      also: M S C V
      not: xəbərsiz deyilik > xəbərsizik deyil / xəbərsiz deyil @person-ending-on(deyil) / xəbərsiz yoxuq @negation-with(deyil)
    dry-irony.1:
      say: T2 bir=one həftədə=week+in | O2 üç=three çətir=umbrella | V2 itirmək=lose+INFINITIVE , | X çətin=hardly-ironic@understatement-with(çətin_ki) [ ki=PARTICLE ] , | C yanılmaz=infallible yaddaşın=memory+GENITIVE sübutu=proof | V olsun=be+IMPERATIVE .
      clauses: 2=S
      also:
        - X , T2 O2 V2 C V
        - bir həftədə üç çətir itirmək yanılmaz yaddaşın sübutu çətin olsun.
    dry-irony.2:
      say: O hava_limanı=airport ilə=with>and magistral_yol=highway arasındakı=between otelimizi=hotel+our+ACCUSATIVE | C sakit=quiet>tranquil | V adlandırmaq=call-name çətin=difficult>anything-but@understatement-with(adlandırmaq_çətin_idi) idi=be+PAST .
      also: magistral yol ilə hava limanı arasındakı otelimizi sakit adlandırmaq çətin idi.
      not: adlandırmaq > adlandırır / adlandırdıq / adlandırıb @verb-form-before(çətin_idi,INFINITIVE)
    dry-irony.3:
      say: M@manner-first mesajına=message+your+DATIVE baxsaq=judging-by , | S yığcamlıq=brevity | X heç_də=anything-but>exactly@understatement-with(heç_də) | C [ sənin=your ] ən=most güclü_tərəfin=strong-point+your | V deyil=not+COPULA .
      also:
        - S , M , X C V / M , S C X V / S X C V , M / M , S C V ~X
        - M , C X S V / M , X S C V
      not: deyil > yoxdur / xeyr @negation-with(deyil) / deyilsən @verb-agrees
    dry-irony.4:
      say: O iki=two yerkökü=carrot və=and [ bir=one ] soyuq=cold kartofu=potato+ACCUSATIVE | C dəbdəbəli=opulent şam_yeməyi=dinner | V adlandırmaq=call-name çətindir=difficult+be>hardly-ironic@understatement-with(adlandırmaq_çətindir) .
      not: adlandırmaq > adlandırır / adlandırsa / adlandırıb @verb-form-before(çətindir,INFINITIVE)
    dry-irony.5:
      say: S [ onun=her ] texniki=technical jarqonla=jargon+with dolu=full izahı=explanation | R yeni_başlayan=beginner üçün=for | X heç_də=anything-but@understatement-with(heç_də) | C faydalı=helpful | V deyildi=not+COPULA+PAST .
      also: R S X C V / S X R C V
    story.1:
      say: T saatlarla=hour+PLURAL çəkən=take-time+PARTICIPLE zəhmətli=painstaking işdən=work-noun+ABLATIVE sonra=after | S Ömər=omar | R Saraya=sara+DATIVE | O qapqara=completely+black:qapqara ad_günü=birthday tortu=cake | V təqdim_etdi=serve:təqdim_etmək .
    story.2:
      say: O bunu=this+ACCUSATIVE>it | C şah_əsər=masterpiece | V adlandırmaq=call-name çətindir=difficult+be>hardly-ironic , | L2 amma=but | S2 ortası=middle | C2 tam=entirely dadsız=flavor+without da=also | V2 deyil=not+COPULA .
      clauses: 2=main
    story.3:
      say: S hiddətlənən=indignant:hiddətlənmək Ömər=omar | O bir=one dilim=slice | V kəsməyə=cut çalışdı=try | L2 və=and | S2 bıçaq=knife | V2 sındı=break-intransitive .
      clauses: 2=main
    story.4:
      say: T bu=this>then vaxt=time>then | S Tom=tom | S2 Saranın=sara+GENITIVE | T2 bir=one həftə=week əvvəl=before>beforehand | V2 sifariş_etdiyi=order+PARTICIPLE | M qüsursuz=impeccable tortla=cake+with | V gəlib_çıxdı=arrive:gəlib_çıxmaq .
      clauses: 2=in-M
    story.5:
      say: X@address-first əzizim=dear+my , | T on=ten illik=year:illik evlilikdən=marriage+ABLATIVE sonra=after | S bu=this fəlakət=calamity | C o_qədər=so-degree>wholly də=PARTICLE gözlənilməz=unexpected | V deyildi=not+COPULA+PAST .
  questions:
    - Ömər bir dilim kəsmək istəyəndə nə oldu? | Bıçaq sındı. | Boşqab yerə düşdü. | Ömər barmağını kəsdi.
    - Tom niyə tort gətirdi? | Onu Sara sifariş etmişdi. | Ömər kömək istəmişdi. | Tort restoranda artıq qalmışdı.

speeches:
  title: Çıxışlar
  patterns:
    rhetorical-question:
      name: Cavab tələb etməyən sual
      shape:
        - məgər S V ?
        - kim V+mayıb ki ?
      notes: rhetorical-question
    balanced-opposites:
      name: Əkslikləri qarşı-qarşıya qoymaq
      shape:
        - S C+dır , S isə C
        - S V+mağa yox , V+mağa V
      notes: parallel-halves whereas-with(isə)
  sentences:
    rhetorical-question.1:
      say: S@subject-first hansımız=which+we>who+among+we@rhetorical-question | O çətin=difficult işi=task:iş+ACCUSATIVE təxirə_salmaq=postpone həvəsinə=temptation:həvəs+DATIVE | T heç_vaxt=never | V təslim_olmamışıq=succumb+not ?
      also:
        - (S O T) V
        - (S O) V ~T
      not: təslim_olmamışıq > təslim_olmuşuq @negative-concord(heç_vaxt) / təslim_olmamışıqmı @word-not-needed(-mı) / təslim_olmamısan @verb-agrees
    rhetorical-question.2:
      say: V3 miras_aldığımız=inherit+we+PARTICIPLE | O2 hər_şeyi=everything+ACCUSATIVE | V2 havaya_sovursaq=squander+if+we , | S gələcək_nəsillər=posterity | M [ bizim=we+GENITIVE ] haqqımızda=about+we | O nə=what@rhetorical-question | V düşünəcək=think ?
      clauses: 3=in-O2
      also:
        - V3 O2 V2 , M S O V / (S M) O V , V3 O2 V2
        - S , V3 O2 V2 , M O V
    rhetorical-question.3:
      say: S2 işi=work-noun+ACCUSATIVE bitirmək=finish əzmi=tenacity | V2 olmasa=be+unless>without , | S böyük=great-degree istedad=talent | M nəyə=what+DATIVE@rhetorical-question | V yarayar=use-benefit:yaramaq ?
      also: S M V , S2 V2 / S , S2 V2 , M V / S2 V2 , M V S / M V S , S2 V2
      not: nəyə > nəyi / nəyin / nədir @verb-takes-case(yaramaq,DATIVE)
    rhetorical-question.4:
      say: S [ mən=i ] | O2 belə=such amansız=callous:amansız davranışa=behavior+DATIVE | V2 göz_yumub=condone+CONVERB | O özümü=self+ACCUSATIVE | M@manner-before-verb necə=how@rhetorical-question | C həkim=doctor | V adlandıra=call-name bilərəm=can:bilmək ?
      also:
        - (S O2-V2 M) O C V / O2 V2 S O M C V
        - (S O2-V2) O C M V / S O M C V , O2 V2
    rhetorical-question.5:
      say: X@question-particle-first(məgər) məgər=really:məgər@rhetorical-question | S [ siz=you-plural ] | V inanırsınız=believe | L2 ki=that-clause , | S2 təmiz=clean su=water | C2 [ sadəcə=simply>only ] adi=plain:adi>like-similar+other [ bir=INDEFINITE ] əmtəədir=commodity+be ?
      clauses: 2=O
      also:
        - S X V L2 , S2 C2
        - S V L2 , S2 C2 ~X
        - məgər siz inanırsınız ki, təmiz su sadəcə bir adi əmtəədir?
        - məgər siz inanırsınız ki, təmiz su sadəcə bir əmtəədir?
      not: məgər > əgər @word-for-this-sense(məgər,əgər) / məgərsiniz / məgərdir @word-never-changes(məgər)
    balanced-opposites.1:
      say: S etimad=trust-noun | T illər=year+PLURAL boyu=throughout>during | V qazanılır=win:qazanmaq+PASSIVE>build , | L2 [ amma=but ] | T2 saniyələr=second-time+PLURAL içində=in | V2 itirilir=lose+PASSIVE@parallel-halves .
      clauses: 2=main
      also: T S V , L2 T2 V2
      not: itirilir > itirir @passive-with(-il) / itirilmək @parallel-halves / itirilirik @verb-agrees
    balanced-opposites.2:
      say: S şöhrət=fame | C səs-küylü=noisy>loud və=and ötəridir=ephemeral+be , | S2 həqiqi=genuine dostluq=friendship | L2 isə=whereas@parallel-halves | C2 sakit=quiet və=and uzunömürlüdür=lasting+be .
      clauses: 2=main
      also:
        - S2 C2 , S L2 C
        - S C , S2 C2 ~L2
      not: dostluq isə > isə dostluq @word-after-noun(isə) / dostluğun isə / dostluğa isə @subject-case(NOMINATIVE)
    balanced-opposites.3:
      say: S [ biz=we ] | O2 keçmişə=past-noun+DATIVE | V2 heyifsilənməyə=lament+INFINITIVE+so-that | X2 yox=not:yox , | O3 gələcəyə=future+DATIVE | V3 hazırlaşmağa=prepare:hazırlaşmaq+INFINITIVE+so-that@parallel-halves | V gəlmişik=come .
      also: S O3 V3 V , O2 V2 X2
      not: hazırlaşmağa > hazırlaşmaq / hazırlaşırıq / hazırlaşmağı @parallel-halves
    balanced-opposites.4:
      say: S [ mən=i ] | P tənhalıqda=solitude+in | O özümü=self+ACCUSATIVE | V anlamağı=realize>understand öyrəndim=learn , | P2 insanlar=people>companionship arasında=among | L2@aside-after-phrase isə=whereas>and@parallel-halves | O2@focus-last başqalarını=other+PLURAL+ACCUSATIVE .
      clauses: 2=main
      also: S P O , P2 L2 O2 V / S O P , O2 L2 P2 V / S O P V , O2 L2 P2 / P S O V , P2 L2 O2
    balanced-opposites.5:
      say: M hər=every yeni=new dostla=friend+with | S kədərimiz=sorrow+our | V azalır=diminish , | S2 sevincimiz=joy+our | L2 [ isə=whereas>and ] | V2 çoxalır=multiply@parallel-halves .
      clauses: 2=main
      also: S M V , S2 L2 V2 / M S2 V2 , S L2 V
    story.1:
      say: S şəhər=town | O baxımsız=derelict köhnə=old körpünü=bridge+ACCUSATIVE | V sökməyi=demolish planlaşdırırdı=plan-verb , | L2 ona_görə_də=so | S2 cənab_Silva=mr-silva | V3 danışmaq=speak+INFINITIVE | L3 üçün=for>so-that | V2 ayağa_qalxdı=stand-up .
      clauses: 2=main 3=under-2
    story.2:
      say: S@subject-first hansınız=which+you-plural | T uşaqlıqda=child:uşaqlıq+in | P o=that körpüdən=bridge+from | V balıq_tutmağı=fish-verb öyrənməmisiniz=learn+not ?
    story.3:
      say: S o=it , | T gəncliyimizdə=youth+our+in | R bizə=we+DATIVE | V dayaq_olub=support:dayaq_olmaq , | S2 biz=we də=also>and | T2 qocalığında=old-age+its+in | R2 ona=it+DATIVE | V2 dayaq_olmalıyıq=support:dayaq_olmaq+must .
      clauses: 2=main
    story.4:
      say: T gurultulu=resounding:gurultulu alqışlardan=applause+ABLATIVE sonra=after | S kimsə=someone | S2 təmirin=repair-noun+GENITIVE planlaşdırılmasının=plan-verb+PASSIVE+VERBAL_NOUN | T2 nə_qədər=how-long | V2 çəkəcəyini=take-time+PARTICIPLE | V soruşdu=ask .
      clauses: 2=O
    story.5:
      say: S cənab_Silva=mr-silva | P çantasından=bag+his+from | T2 iyirmi=twenty il=year əvvəl=ago>earlier | V2 bitirdiyi=finish+he+PARTICIPLE | O dəqiq=meticulous çertyojları=technical-drawing+PLURAL+ACCUSATIVE | V çıxardı=take-out>take .
      clauses: 2=in-O
  questions:
    - Cənab Silva dinləyənlərə nəyi xatırlatdı? | Balıq tutmağı öyrəndiklərini. | Məktəbə piyada getdiklərini. | Böyük daşqını.
    - Onun çantasında nə var idi? | Təmir üçün çertyojlar. | Həyat yoldaşının şəkilləri. | Körpüdən bir daş.

contracts:
  title: Müqavilələr
  patterns:
    rights-and-duties:
      name: Hüquq və vəzifələri bildirmək
      shape:
        - S V+maq hüququna malikdir
        - S V+mağa borcludur
      notes: formal-right-with(hüququna_malikdir) formal-duty-with(borcludur)
    remote-condition:
      name: Az ehtimal olunan halı nəzərdə tutmaq
      shape:
        - S V+dığı təqdirdə , S V
        - S V+arsa , S V
      notes: remote-condition-with(təqdirdə) literary-form(-arsa)
  sentences:
    rights-and-duties.1:
      say: S kirayəçi=tenant | M bağdan=garden+ABLATIVE istifadə_etmək=use hüququna=right-entitlement+DATIVE | V malikdir=have:malik_olmaq>entitled@formal-right-with(hüququna_malikdir) | L2 və=and | M2 ona=it+DATIVE qulluq_etməyə=maintain:qulluq_etmək+DATIVE | V2 borcludur=obliged+be@formal-duty-with(borcludur) .
      clauses: 2=main
      also:
        - S M2 V2 L2 M V
        - S M V , M2 V2 ~L2
      not: hüququna > hüququ / hüququnu / hüququndan @verb-takes-case(malikdir,DATIVE)
    rights-and-duties.2:
      say: S bütün=all işçilər=employee+PLURAL | O2 laboratoriyanın=laboratory+GENITIVE ciddi=stringent təhlükəsizlik=safety qaydalarına=rule+PLURAL+DATIVE | V2 riayət_etməyə=adhere+INFINITIVE+DATIVE | C borcludurlar=obliged+be>require@formal-duty-with(borcludur) .
      also: O2 V2 S C / O2 S V2 C / S C O2 V2
      not: riayət_etməyə > riayət_etmək / riayət_etməyi / riayət_etməkdən @verb-takes-case(borcludur,DATIVE)
    rights-and-duties.3:
      say: S müqavilə=contract | V nəzərdə_tutur=stipulate@formal-duty-with(nəzərdə_tutur) | L2 ki=that-clause , | S2 [ biz=we ] | O2 hər=every hesab-fakturanı=invoice+ACCUSATIVE | T2 otuz=thirty gün=day ərzində=within | V2 ödəməliyik=pay+must .
      clauses: 2=O
      also: S V L2 , (S2 O2 T2) V2
    rights-and-duties.4:
      say: S [ siz=you:siz+POLITE ] | X yeganə=sole varis=beneficiary kimi=as | M mirası=inheritance+ACCUSATIVE qəbul_etmək=accept və_ya=or:və_ya ondan=it+ABLATIVE imtina_etmək=refuse hüququna=right-entitlement+DATIVE | C maliksiniz=have:malik_olmaq@formal-right-with(hüququna_maliksiniz) .
      also:
        - X S M C
        - S M X C
        - siz yeganə varis kimi mirası qəbul etmək və ya imtina etmək hüququna maliksiniz.
        - yeganə varis kimi siz mirası qəbul etmək və ya imtina etmək hüququna maliksiniz.
      not: maliksiniz > malikdir / maliksən @word-agrees-with(maliksiniz,siz) / varsınız @formal-right-with(hüququna_maliksiniz)
    rights-and-duties.5:
      say: E hər=every iştirakçının=participant+GENITIVE | S anonimlik=anonymity hüququ=right-entitlement | V var=exist>have | L2 [ və=and ] | S2 tədqiqatçılar=researcher+PLURAL | M2 onu=it+ACCUSATIVE qorumağa=protect+DATIVE | C2 borcludurlar=obliged+be>duty@formal-duty-with(borcludur) .
      clauses: 2=main
      also: E S V L2 M2 S2 C2
    remote-condition.1:
      say: S2 tərəflərdən=party-contract+PLURAL+ABLATIVE [ hər_hansı=any ] biri=one | O2 müqavilə=contract>contractual öhdəliklərini=obligation+PLURAL+its | V2@clause-before-main yerinə_yetirmədiyi=fulfill+fail-to+PARTICIPLE | L2 təqdirdə=if:təqdirdə@remote-condition-with(təqdirdə) , | O sazişə=agreement+DATIVE | T dərhal=immediately | V xitam_verilir=end-verb:xitam_vermək+PASSIVE .
      also:
        - (S2 O2) V2 L2 , (O T) V
        - O , S2 O2 V2 L2 , T V / O T V , S2 O2 V2 L2
        - tərəflərdən hər hansı biri müqavilə öhdəliklərini yerinə yetirməsə, sazişə dərhal xitam verilir.
        - tərəflərdən hər hansı biri müqavilə öhdəliklərini yerinə yetirməsə, dərhal sazişə xitam verilir.
      not: yerinə_yetirmədiyi > yerinə_yetirməsə / yerinə_yetirmir / yerinə_yetirməmək @verb-form-before(təqdirdə,PARTICIPLE)
    remote-condition.2:
      say: S2 [ siz=you:siz+POLITE ] | O2 krediti=loan+ACCUSATIVE | T2 vaxtında=on-time | V2@clause-before-main qaytarmadığınız=repay+fail-to+PARTICIPLE | L2 təqdirdə=if:təqdirdə@remote-condition-with(təqdirdə) , | S əlavə=additional faiz=interest-money | V hesablanacaq=accrue .
      also:
        - (S2 O2 T2) V2 L2 , S V
        - S V , S2 O2 T2 V2 L2
        - siz krediti vaxtında qaytarmasanız, əlavə faiz hesablanacaq.
        - siz vaxtında krediti qaytarmasanız, əlavə faiz hesablanacaq.
      not: qaytarmadığınız > qaytarmasanız / qaytarmırsınız / qaytarmamaq @verb-form-before(təqdirdə,PARTICIPLE)
    remote-condition.3:
      say: S3 ehtimal=likelihood>unlikely | C3 az=little-amount>unlikely | V3 olsa=be da=although:da , | S2 mübahisə=dispute | V2 yaranarsa=arise+if>case@remote-condition-with(-arsa) , | S müstəqil=independent mütəxəssis=expert | V vasitəçilik_edəcək=mediate .
      clauses: 3=under-2
      also: S2 V2 , S3 C3 V3 , S V / C3 S3 V3 , S2 V2 , S V
    remote-condition.4:
      say: M2 tablonun=painting+GENITIVE həqiqiliyi=authenticity ilə_bağlı=with-regard-to>about | S2 [ hər_hansı=any ] şübhə=doubt-noun | V2 yaranarsa=arise+if@remote-condition-with(-arsa) , | O bütün=whole məbləği=amount:məbləğ+ACCUSATIVE>price | V geri_ödəyəcəyik=refund-verb+we .
      also: O V , M2 S2 V2 / O , M2 S2 V2 , V
      not: yaranarsa > yaranmaq / yaranan @remote-condition-with(-arsa) / yaranarsə @vowel-harmony
    remote-condition.5:
      say: S2 alıcılar=buyer+PLURAL | O2 alqı-satqıdan=sale:alqı-satqı+from | V2@clause-before-main imtina_etdikləri=refuse+PARTICIPLE>withdraw | L2 təqdirdə=if:təqdirdə@remote-condition-with(təqdirdə) , | O behdən=deposit+ABLATIVE | M həmişəlik=irrevocably | V məhrum_olarlar=forfeit+they .
      also: O2 V2 L2 , S2 (O M) V / S2 O2 V2 L2 , M O V
    story.1:
      say: S cənab_Silva=mr-silva | O2 pişiyini=cat+his+ACCUSATIVE | P2 Mianın=mia+GENITIVE yanında=next-to>with | V2 qoymazdan=leave-behind+CONVERB | L2 əvvəl=before | R ona=she+DATIVE | O ətraflı=detailed bir=INDEFINITE müqavilə=contract | V uzatdı=hand-verb .
    story.2:
      say: S pişik=cat | M divandan=sofa+ABLATIVE istifadə=use:istifadə hüququna=right-entitlement+DATIVE | C malikdir=have:malik_olmaq>entitled , | S2 siz=you:siz+POLITE | L2 isə=whereas>and | O3 səhər_yeməyini=breakfast+ACCUSATIVE | T3 saat=oclock beşdə=five+at | V3 verməyə=give+INFINITIVE>serve | C2 borclusunuz=obliged+be .
      clauses: 2=main 3=under-2
    story.3:
      say: V2@clause-before-main oyanmadığınız=wake-up+fail-to+you:siz | L2@linker-last təqdirdə=if:təqdirdə , | S pişik=cat | O narazılığını=grievance+its+ACCUSATIVE | M yubanmadan=delay:yubanmaq+without | V ifadə_edəcək=express .
    story.4:
      say: S Mia=mia | M səylə=diligently | V tabe_oldu=obey | L2 və=and | T2 düz=whole:düz bir=one həftə=week | P2 heç_yerə=place+none>never | V2 gecikmədi=late:gecikmək+not .
      clauses: 2=main
    story.5:
      say: S2 cənab_Silva=mr-silva | V2 qayıdanda=return+when-link+CONVERB | S Mianın=mia+GENITIVE>her heyrətlənmiş=astonished müştəriləri=client+PLURAL | R ona=he+DATIVE | V yalvardılar=beg | L3 ki=that-clause , | O3 müqaviləni=contract+ACCUSATIVE | V3 uzatsın=prolong .
      clauses: 3=O
  questions:
    - Müqavilə Miadan nə tələb edirdi? | Səhər yeməyini saat beşdə verməyi. | Bağı sulamağı. | Hər axşam zəng etməyi.
    - Müştərilər niyə müqavilənin uzadılmasını istəyirdilər? | Mia, nəhayət, vaxtında gəlirdi. | Mia qiymətləri endirmişdi. | Pişiklə oynamağı xoşlayırdılar.

research:
  title: Tədqiqat
  patterns:
    to-what-extent:
      name: Fikrin nə dərəcədə doğru olduğunu bildirmək
      shape: S+ın nə dərəcədə V+dığını V
      notes: extent-with(nə_dərəcədə) subject-as-owner
    denying-an-inference:
      name: Tələsik nəticəni rədd etmək
      shape:
        - S o demək deyil ki , S V
        - S S+ın V+dığını sübut etmir
      notes: deny-inference-with(o_demək_deyil_ki)
  sentences:
    to-what-extent.1:
      say: S tədqiqat=study-noun | S2 yuxu=sleep-noun çatışmazlığının=lack-noun+GENITIVE | O2 koqnitiv=cognitive qabiliyyətə=ability+DATIVE | M2 nə=what dərəcədə=extent@extent-with(nə_dərəcədə) | V2 təsir_etdiyini=affect+PARTICIPLE | V araşdırır=examine .
      clauses: 2=O
      also:
        - (S S2-(O2 M2)-V2) V
        - S O2 S2 M2 V2 V
      not: nə dərəcədə > nə dərəcəni / necə dərəcədə / dərəcədə nə @fixed-expression(nə_dərəcədə)
    to-what-extent.2:
      say: S [ biz=we ] | S2 səs-küyün=noise:səs-küy+GENITIVE | O2 balinalar=whale+PLURAL arasında=between ünsiyyətə=communication+DATIVE | M2 nə=what>which dərəcədə=extent@extent-with(nə_dərəcədə) | V2 mane_olduğunu=hinder+PARTICIPLE | T hələ=yet | V bilmirik=know+not .
      clauses: 2=O
      also:
        - (S S2-(O2 M2)-V2 T) V
        - (S T) V S2 (O2 M2) V2
      not: mane_olduğunu > mane_olur / mane_olduğumuzu @subject-as-owner / mane_olduğu @verb-takes-case(bilmək,ACCUSATIVE)
    to-what-extent.3:
      say: S fərziyyə=hypothesis | M yalnız=only yoxlana=check+PASSIVE>test-verb bildiyi=can:bilmək+PARTICIPLE dərəcədə=extent@extent-with(dərəcədə) | C faydalıdır=useful+be .
      also:
        - M S C
        - S C M
    to-what-extent.4:
      say: S [ mən=i ] | S2 [ öz=own ] qərəzli_fikirlərimin=preconception+PLURAL+my+GENITIVE | O2 nəticələri=result+PLURAL+ACCUSATIVE | M2 nə=what dərəcədə=degree@extent-with(nə_dərəcədə) | V2 təhrif_edə=skew biləcəyini=can:bilmək+PARTICIPLE | V lazımınca_qiymətləndirməmişdim=underestimate .
      clauses: 2=O
      also: (S S2-(O2 M2)-V2) V
    to-what-extent.5:
      say: S proqnozlarınızın=forecast+PLURAL+your+GENITIVE dəqiqliyi=accuracy | M yerli=local meteoroloji=meteorological məlumatlardan=data+ABLATIVE | Mb nə=what>which dərəcədə=extent@extent-with(nə_dərəcədə) | C asılıdır=depend ?
      also:
        - S Mb M C / Mb S M C
        - M S Mb C
      not: məlumatlardan > məlumatlara / məlumatları / məlumatlarda @verb-takes-case(asılı_olmaq,ABLATIVE)
    denying-an-inference.1:
      say: S iki=two şey=thing arasındakı=between korrelyasiya=correlation | C o=that demək=mean | V deyil=not+COPULA@deny-inference-with(o_demək_deyil_ki) | L2 ki=that-clause , | S2 biri=one | O2 digərinə=other:digər+DATIVE | V2 səbəb_olur=cause .
      clauses: 2=O
      not: demək deyil > deyir deyil / demək yoxdur / deyən deyil @fixed-expression(o_demək_deyil_ki)
    denying-an-inference.2:
      say: S görkəmli=eminent professorun=professor+GENITIVE nəzəriyyəni=theory+ACCUSATIVE dəstəkləməsi=support+VERBAL_NOUN | T [ hələ=yet ] | C o=that demək=mean | V deyil=not+COPULA@deny-inference-with(o_demək_deyil_ki) | L2 ki=that-clause , | S2 [ bu=this>it ] nəzəriyyə=theory | C2 doğrudur=true+be>correct .
      clauses: 2=O
      also:
        - nəzəriyyəni görkəmli professorun dəstəkləməsi hələ o demək deyil ki, bu nəzəriyyə doğrudur.
        - görkəmli professorun bu nəzəriyyəni dəstəkləməsi hələ o demək deyil ki, nəzəriyyə doğrudur.
    denying-an-inference.3:
      say: S dəyişiklik=change-noun , | X demək_olar_ki=almost:demək_olar_ki , | V hiss_olunmur=feel+PASSIVE+not>imperceptible , | L2 amma=but | S2 [ bu=this ] | C2 o=that demək=mean>follow-logically | V2 deyil=not+COPULA@deny-inference-with(o_demək_deyil_ki) | L3 ki=that-clause , | O3 ona=it+DATIVE | V3 məhəl_qoymaya=ignore bilərik=can:bilmək+we .
      clauses: 2=main 3=O2
      also: X , S V , L2 S2 C2 V2 L3 , O3 V3
    denying-an-inference.4:
      say: S bu=this artefaktların=artifact+PLURAL+GENITIVE burada=here tapılması=find+PASSIVE+VERBAL_NOUN | S2 [ onların=they+GENITIVE ] | P2 burada=here | V2 hazırlandığını=make+PASSIVE+PARTICIPLE | V sübut_etmir=prove+not@deny-inference-with(sübut_etmir) .
      clauses: 2=O
      also: burada bu artefaktların tapılması onların burada hazırlandığını sübut etmir.
      not: hazırlandığını > hazırlandı / hazırlanmaq @subject-as-owner / hazırlandığı @verb-takes-case(sübut_etmək,ACCUSATIVE)
    denying-an-inference.5:
      say: M bu_qədər=so-degree:bu_qədər>such cüzi=meager dəlillərdən=evidence+from | O [ belə=such ] nəticə=result>conclude | V çıxarmaq=take-out>conclude olmaz=may-allowed+not>can+not@deny-inference-with(nəticə_çıxarmaq_olmaz) | L2 ki=that-clause , | S2 bu=this qida_əlavəsi=food-additive | C2 zərərsizdir=harmless+be .
      clauses: 2=in-O
      also: bu qədər cüzi dəlillərdən belə nəticə çıxarmaq olmaz ki, qida əlavəsi zərərsizdir.
      not: çıxarmaq > çıxarır / çıxarsa / çıxaran @verb-form-before(olmaz,INFINITIVE)
    story.1:
      say: S Nina=nina | S2 rəngin=color+GENITIVE | O2 arıların=bee+PLURAL+GENITIVE davranışına=behavior+DATIVE | M2 nə=what dərəcədə=extent | V2 təsir_göstərdiyini=influence-verb+PARTICIPLE | V ölçürdü=measure .
      clauses: 2=O
    story.2:
      say: S nəticələr=result+PLURAL | C birmənalı=unequivocal | V görünürdü=seem , | L2 çünki=because | S2 arıların=bee+PLURAL+GENITIVE az_qala=almost hamısı=all:hamısı>every | P2 Saranın=sara+GENITIVE hasarının=fence+GENITIVE yanındakı=next-to göy=blue güllərə=flower+PLURAL+to | V2 uçurdu=fly .
    story.3:
      say: S onların=they+GENITIVE orada=there toplaşması=gather+VERBAL_NOUN | O2 göy=blue rəngi=color+ACCUSATIVE | V2 üstün_tutduqlarını=prefer+they+PARTICIPLE | V sübut_etmir=prove+not .
      clauses: 2=O
    story.4:
      say: V məlum_oldu=turn-out | L2 ki=that-clause , | S2 Saranın=sara+GENITIVE balaca=small:balaca qızı=daughter | R2 arılara=bee+PLURAL+DATIVE | M2 xəlvətcə=surreptitiously | O2 şəkərli=sugar+with su=water | V2 verirmiş=give+EVIDENTIAL>serve .
      clauses: 2=S
    story.5:
      say: S Nina=nina | O metodologiyasına=methodology+her+DATIVE | V yenidən_baxdı=revise | L2 və=and | P2 dərc_edilən=publish+PASSIVE məqalədə=article+in | R2 ən=most gənc=young həmkarına=colleague+her+DATIVE | V2 təşəkkür_etdi=thank .
      clauses: 2=main
  questions:
    - Arılar niyə hasarın yanına toplaşırdı? | Bir uşaq onlara şəkərli su verirdi. | Göy gülləri üstün tuturdular. | Orada külək yox idi.
    - Nina məqaləsində kimə təşəkkür etdi? | Saranın qızına. | Öz professoruna. | Cənab Silvaya.

diplomacy:
  title: Diplomatiya
  patterns:
    softened-disagreement:
      name: Nəzakətlə etiraz etmək
      shape:
        - bəlkə də V , amma S V
        - xətrinizə dəyməsin , amma S V+mazmı ?
      notes: soften-with(bəlkə_də) soften-with(xətrinizə_dəyməsin)
    tactful-refusal:
      name: Nəzakətlə imtina etmək
      shape:
        - V+sam da , təəssüf ki , V
        - məmnuniyyətlə V+ardım , amma S V
      notes: tactful-refusal-with(təəssüf_ki) although-with(-sa_da)
  sentences:
    softened-disagreement.1:
      say: X@comment-first xətrinizə_dəyməsin=with-all-due-respect@soften-with(xətrinizə_dəyməsin) , | L [ amma=but ] | S bu=this taktika=tactic | M bir_qədər=somewhat | O əks_təsir=counterproductive:əks_təsir | V göstərməzmi=show+not+QUESTION>may+wonder ?
      also: S M O V , X ~L / S , X , M O V
      not: xətrinizə_dəyməsin > xətrinizi_dəyməsin / xətrinizə_dəymək @fixed-expression(xətrinizə_dəyməsin) / xətrinə_dəyməsin @form-matches-listener
    softened-disagreement.2:
      say: S [ mən=i ] | O məyusluğunu=frustration+your+ACCUSATIVE | V başa_düşürəm=understand , | L2 amma=but | C2 əmin=certain | V2 deyiləm=not+COPULA+i@soften-with(əmin_deyiləm) | L3 ki=that-clause , | S3 [ o=he ] | O3 bunu=this+ACCUSATIVE | M3 qərəzlə=malice+with | V3 edib=do>act .
      clauses: 2=main 3=O2
      also:
        - S O V , L2 C2 V2 L3 , O3 S3 , M3 V3 / O V , L2 S C2 V2 L3 , S3 O3 M3 V3
        - S O V , L2 C2 V2 L3 , S3 , M3 V3 ~O3
    softened-disagreement.3:
      say: X bəlkə=perhaps>quite-possibly@soften-with(bəlkə) [ də=PARTICLE ] , | C haqlısan=right-person+be+you , | L2 amma=but | S2 daha=more barışdırıcı=conciliatory ton=tone | R2 [ bizə=we+DATIVE ] | M2 daha=more çox=much | V2 kömək_etməzdimi=help+not+QUESTION ?
      clauses: 2=main
      also:
        - X , C , L2 R2 S2 M2 V2
        - C , X , L2 (S2 R2) M2 V2
      not: kömək_etməzdimi > kömək_etməzdimı @vowel-harmony / kömək_etməzdinmi / kömək_etməzdikmi @verb-agrees
    softened-disagreement.4:
      say: S [ biz=we ] | O məsələyə=matter+DATIVE | M bir_qədər=somewhat>slightly@soften-with(bir_qədər) başqa_cür=differently | V baxırıq=look>see , | L2 çünki=because | S2 gəlirlilik=profitability | C2 yeganə=sole qayğımız=concern+our | V2 deyil=not+COPULA .
      also:
        - (S O) M V , L2 (S2 C2) V2
        - S M O V , L2 S2 C2 V2
    softened-disagreement.5:
      say: X bəlkə=perhaps@soften-with(bəlkə) [ də=PARTICLE ] , | V yanılıram=mistaken:yanılmaq+i , | L2 amma=but | S2 bu=this rəqəmlər=figure-number+PLURAL , | X2 deyəsən=seem:deyəsən , | O2 iddianızı=claim-noun+your+ACCUSATIVE | V2 təsdiqləmir=confirm+not>substantiate+not .
      clauses: 2=main
      also: X , V , L2 (, X2 , S2 O2 V2 / S2 O2 , X2 , V2 / S2 O2 V2 , X2 / , X2 , O2 S2 V2)
      not: deyəsən > deyəsiniz / deyəm / deyəsəndir @word-never-changes(deyəsən)
    tactful-refusal.1:
      say: O2 səxavətli=generous təklifinizi=proposition+your+ACCUSATIVE | M2 [ yüksək=high ] | V2 qiymətləndirsəm=appreciate+i də=although:də , | X təəssüf_ki=unfortunately>regret@tactful-refusal-with(təəssüf_ki) , | V imtina_etməliyəm=decline+must+i .
      also:
        - X , O2 M2 V2 , V
        - O2 M2 V2 , V , X / X , V , O2 M2 V2
      not: qiymətləndirsəm də > qiymətləndirsəm da @vowel-harmony / qiymətləndirmək də / qiymətləndirən də @although-with(-sə_də)
    tactful-refusal.2:
      say: X təəssüf_ki=unfortunately>regret@tactful-refusal-with(təəssüf_ki) , | T bu=this il=year | O2 festivalınıza=festival+your+DATIVE | V2 subsidiya_vermək=subsidize+INFINITIVE | S imkanımız=possibility+our>able+we | V yoxdur=not+exist:yox .
      clauses: 2=in-S
      also:
        - T , X , O2 V2 S V / X , O2 (T V2-S) V
        - T O2 V2 S , X , V / T O2 V2 S V , X
      not: yoxdur > deyil / yoxuq / varmır @absence-with(yoxdur)
    tactful-refusal.3:
      say: S etimadınız=trust-noun+your | O məni=i+ACCUSATIVE | V təsirləndirir=touched:təsirləndirmək , | L2 amma=but | C2 vasitəçi=intermediary | V2 olmaq=be>act istəməzdim=want+not+i>prefer+not@tactful-refusal-with(istəməzdim) .
      clauses: 2=main
      also: O S V , L2 C2 V2
    tactful-refusal.4:
      say: S [ mən=i ] | O antologiyanı=anthology+ACCUSATIVE | M məmnuniyyətlə=gladly | V redaktə_edərdim=edit , | L2 amma=but , | X2 təəssüf_ki=unfortunately@tactful-refusal-with(təəssüf_ki) , | S2 qrafikim=schedule+my | C2 doludur=full+be .
      clauses: 2=main
      also: (S O M) V , L2 (, X2 , S2 C2 / S2 , X2 , C2 / S2 C2 , X2)
      not: redaktə_edərdim > redaktə_etmək / redaktə_edən @unreal-result-with(-ərdi) / redaktə_edərdin @verb-agrees
    tactful-refusal.5:
      say: C2 gələcək=future-adj əməkdaşlığın=collaboration+GENITIVE əleyhinə=averse | V2 olmasaq=be+not+we da=although:da , | X təəssüf_ki=unfortunately@tactful-refusal-with(təəssüf_ki) , | O bu=this şərtləri=terms+ACCUSATIVE | V qəbul_edə=accept bilmərik=can:bilmək+not+we .
      also: C2 V2 , O , X , V / X , C2 V2 , O V / X , O V , C2 V2 / C2 V2 , O V , X
    story.1:
      say: O2 özünü=self+ACCUSATIVE | C2 gitara=guitar virtuozu=virtuoso | V2 hesab_edən=consider-regard+PARTICIPLE | S Ömər=omar | T3 hər=every axşam=evening | P3 Tomun=tom+GENITIVE restoranında=restaurant+in | V3 çalmağı=play-music+INFINITIVE | V təklif_etdi=offer .
      clauses: 2=in-S 3=O
    story.2:
      say: O2 təklifinə=offer-noun+your+DATIVE | V2 dəyər_versəm=value-verb+i də=although:də , | O ailəni=family+your+ACCUSATIVE | M səndən=you+from>companionship | V məhrum_edə=deprive bilmərəm=can:bilmək+not+i .
    story.3:
      say: C çox=very qayğıkeşsən=thoughtful+be+you , | L2 amma=but , | X2 deyəsən=seem:deyəsən>perhaps , | O2 fədakarlığımızı=sacrifice+our+ACCUSATIVE | M2 azca=slightly | V2 şişirdirsən=overestimate+you .
      clauses: 2=main
    story.4:
      say: S Tom=tom , | X nəhayət=finally , | V boynuna_aldı=confess | L2 ki=that-clause , | S2 Ömərin=omar+GENITIVE qəmgin=melancholy mahnıları=song+PLURAL | T2 bir_dəfə=once | O2 iki=two müştərini=customer+ACCUSATIVE | V2 ağladıb=cry+CAUSATIVE .
      clauses: 2=O
    story.5:
      say: T indi=now | S Ömər=omar | Tb yalnız=only bağlanma_vaxtı=closing-time | V çalır=play-music | L2 və=and | S2 qonaqlar=guest+PLURAL | T2 bir_neçə=a-few dəqiqə=minute ərzində=within | V2 dağılışırlar=disperse .
      clauses: 2=main
  questions:
    - Tom əvvəlcə niyə razı olmadı? | Ömərin mahnıları müştəriləri ağlatmışdı. | Ömər çox pul istəyirdi. | Restoran çox kiçik idi.
    - Ömər indi nə vaxt çalır? | Restoran bağlananda. | Nahar vaxtı. | Yalnız ad günlərində.

literature:
  title: Ədəbiyyat
  patterns:
    setting-a-scene:
      name: Mənzərə yaratmaq
      shape: P S V+ırdı , S V+ırdı
      notes: imperfective-for-ongoing place-first lasting-state(-mışdı)
    foreshadowing:
      name: Olacaqlara işarə etmək
      shape:
        - S sonralar V+acaqdı
        - S haradan biləydi ki , S V+acaq
      notes: foreshadow-with(-acaqdı)
  sentences:
    setting-a-scene.1:
      say: S göl=lake | P ay_işığında=moonlight+in | V bərq_vururdu=shimmer+IMPERFECT@imperfective-for-ongoing , | S2 uzaqdan=distant+from gələn=come+PARTICIPLE zəng=bell səsi=noise | P2 vadidə=valley+in | V2 əks-səda_verirdi=echo-verb+IMPERFECT .
      clauses: 2=main
      also:
        - (S P) V , (S2 P2) V2
        - (S2 P2) V2 , (S P) V
      not: bərq_vururdu > bərq_vurirdi @vowel-harmony / bərq_vururdum @verb-agrees / bərq_vuracaq @tense-matches-time
    setting-a-scene.2:
      say: P meyvə_bağının=orchard+GENITIVE sonunda=end+at | S laxlayan=rickety taxta=wooden pilləkənli=staircase+with təmtəraqsız=austere [ bir=INDEFINITE ] ev=house | V dururdu=stand+IMPERFECT@imperfective-for-ongoing .
      also:
        - S P V
        - meyvə bağının sonunda təmtəraqsız, laxlayan taxta pilləkənli bir ev dururdu.
      not: dururdu > durırdı @vowel-harmony / dururduq / durmaq @verb-agrees
    setting-a-scene.3:
      say: P bayırda=outside-adv | S şiddətli=heavy-intense:şiddətli>gale külək=wind>gale | V əsirdi=blow+IMPERFECT@imperfective-for-ongoing , | P2 içəridə=inside-adv | L2 isə=whereas>while | S2 səyyahlar=traveler+PLURAL | P2b titrək=flicker:titrək şamın=candle+GENITIVE ətrafında=around | V2 [ bir-birinə=each-other ] qısılmışdılar=huddle .
      clauses: 2=main
      also:
        - P S V , (S2 L2 P2 P2b / P2 L2 P2b S2) V2
        - P S V , P2 S2 P2b V2 ~L2
    setting-a-scene.4:
      say: P yatmış=sleep şəhərdən=town+ABLATIVE xeyli=much:xeyli yüksəkdə=high-adv>high+over , | Pb naxışlı=ornate dəmir=iron balkona=balcony+DATIVE | S tənha=solitary [ bir=INDEFINITE ] bayquş=owl | V qonmuşdu=perch+PAST_PERFECT@lasting-state(-muşdu) .
      also: P S Pb V / S P , Pb V
    setting-a-scene.5:
      say: S dəniz=tide:dəniz | V çəkilirdi=ebb+IMPERFECT@imperfective-for-ongoing , | P2 boş=empty limandan=harbor+from | S2 duz=salt qoxusu=smell-noun>smell | V2 gəlirdi=come+IMPERFECT>smell .
      clauses: 2=main
      also:
        - P2 S2 V2 , S V / S V , S2 V2 P2
        - S V , S2 P2 V2
      not: gəlirdi > gəlırdı @vowel-harmony / gəlirdik / gəlmək @verb-agrees
    foreshadowing.1:
      say: S [ o=she ] | M haradan=where-from>not | V biləydi=know+OPTATIVE@foreshadow-with(haradan_biləydi) | L2 ki=that-clause , | S2 bu=this xırda_şey=trifle | O2 həyatının=life+her+GENITIVE gedişatını=course-direction+ACCUSATIVE | V2 dəyişdirəcək=change+FUTURE .
      clauses: 2=O
      also: S M V L2 , O2 S2 V2
    foreshadowing.2:
      say: T illər=year+PLURAL sonra=later | O [ onun=her ] müəmmalı=inscrutable təbəssümünü=smile-noun+ACCUSATIVE | V xatırlayacaq=remember+FUTURE+he | L2 və=and | X2 nəhayət=finally , | O2 mənasını=meaning+its+ACCUSATIVE | V2 anlayacaqdı=realize+FUTURE+PAST>understand@foreshadow-with(-acaqdı) .
      clauses: 2=main
      also: (T O) V L2 (X2 , O2 / O2 , X2 ,) V2
      not: anlayacaqdı > anlayəcəkdi @vowel-harmony / anladıcaq / anlamaq @foreshadow-with(-acaqdı)
    foreshadowing.3:
      say: T o_vaxt=at-that-time | S heç_birimiz=none+we>nobody+we | V güman_etmirdik=suspect:güman_etmək+not@foreshadow-with(o_vaxt_güman_etmirdik) | L2 ki=that-clause , | S2 [ bu=this ] narın=gentle:narın yağış=rain | O2 əsrin=century+GENITIVE daşqınından=flood+ABLATIVE | V2 xəbər_verir=herald .
      clauses: 2=O
      also: S T V L2 , S2 O2 V2
      not: güman_etmirdik > güman_edirdik @negative-concord(heç_birimiz) / güman_etmirik @tense-matches-time / güman_etmirdiniz @verb-agrees
    foreshadowing.4:
      say: S bu=this>it , | T ailələri=family+PLURAL+their arasındakı=between ixtilafdan=rift+ABLATIVE əvvəl=before | M2 birlikdə=together | V2 keçirdikləri=spend-time+they+PARTICIPLE | C son=last yay=summer | V olacaqdı=be+FUTURE+PAST@foreshadow-with(-acaqdı) .
      clauses: 2=in-C
      also:
        - T S , M2 V2 C V / T M2 V2 C S V
        - T M2 V2 C V ~S
    foreshadowing.5:
      say: S zaman=time:zaman | T gec-tez=eventually:gec-tez | O məni=i+ACCUSATIVE | V haqlı_çıxaracaqdı=vindicate+FUTURE+PAST@foreshadow-with(-acaqdı) , | L2 lakin=however>but | T2 həmin=that:həmin axşam=evening | S2 xəbərdarlığım=warning+my | M2 istehza=derision ilə=with | V2 qarşılandı=receive:qarşılamaq+PASSIVE .
      clauses: 2=main
      also: (S T O) V , L2 (T2 S2) M2 V2
      not: haqlı_çıxaracaqdı > haqlı_çıxaracaqdım @verb-agrees / haqlı_çıxarəcəkdi @vowel-harmony / haqlı_çıxarmaq @foreshadow-with(-acaqdı)
    story.1:
      say: P çayın=river+GENITIVE üzərinə=over:üzərinə | S duman=fog | V çökmüşdü=lie:çökmək , | S2 kimsəsiz=forlorn bir=INDEFINITE qaraltı=figure-person | V3 oturub=sit+CONVERB | O2 son=last avtobusu=bus+ACCUSATIVE | V2 gözləyirdi=wait .
      clauses: 2=main 3=under-2
    story.2:
      say: S bu=this>it , | T3 artıq=already | S3 doqquz=nine naşirin=publisher+GENITIVE | V3 rədd_etdiyi=reject+PARTICIPLE | O2 romanının=novel+his+GENITIVE | V2 fikrini_çəkən=brood+PARTICIPLE | C Leo=leo | V idi=be+PAST .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: O əlyazmanı=manuscript+ACCUSATIVE | P skamyada=bench+on | V qoyub=leave-behind getdi=go+he , | M2 haradan=where-from>not | V2 biləydi=know+OPTATIVE | L3 ki=that-clause , | S3 əlyazma=manuscript>it | T3 bir=one həftə=week ərzində=within | V3 geri=back qayıdacaq=return .
      clauses: 2=main 3=O2
    story.4:
      say: S avtobus=bus sürücüsü=driver | O onu=it+ACCUSATIVE | V tapdı=find , | T2 bir_gecədə=overnight | V2 oxudu=read | L3 və=and | R3 redaktor=editor işləyən=work+PARTICIPLE qızına=daughter+his+DATIVE | V3 verdi=give>hand-verb .
      clauses: 2=main 3=main
    story.5:
      say: S əlyazma=manuscript>it | M müqavilə=contract və=and sürücünün=driver+GENITIVE qeydi=note ilə=with | V qayıtdı=return , | S2 sürücü=driver | O2 romanın=novel+GENITIVE davamını=sequel+ACCUSATIVE | V2 tələb_edirdi=demand .
      clauses: 2=main
  questions:
    - Leo əlyazmasını harada qoydu? | Skamyada. | Avtobusda. | Kitabxanada.
    - Redaktor kim idi? | Sürücünün qızı. | Sürücünün həyat yoldaşı. | Mianın dostu.

layers:
  title: İç-içə fikirlər
  patterns:
    nested-clauses:
      name: Bir fikri digərinin içinə yerləşdirmək
      shape:
        - S V ki , V+an S V
        - S V+dığı S+ın C olduğunu V
      notes: nested-clauses relative-before-noun
    the-aside:
      name: Ara cümlə işlətmək
      shape: S , etiraf edək ki , V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V şübhələnirəm=suspect+i | L2 ki=that-clause , | O3 bu=this əntiq=antique saatı=clock+ACCUSATIVE | R3 bizə=we+DATIVE | V3 satan=sell+PARTICIPLE@nested-clauses | S2 kişi=man | O2 [ onun=its ] mənşəyi=origin haqqında=about bütün=whole hekayəni=story+ACCUSATIVE | V2 uydurub=fabricate .
      clauses: 2=O 3=in-S2
      also: V L2 , R3 O3 V3 S2 O2 V2
      not: satan kişi > kişi satan @relative-before-noun / satdı kişi / satmaq kişi @relative-by-verb-form(satan)
    nested-clauses.2:
      say: S kurator=curator | S3 muzeyin=museum+GENITIVE | V3 aldığı=buy+PARTICIPLE@nested-clauses | S2 güldanın=vase+GENITIVE | C2 surət=copy-imitation | V2 olduğunu=be+PARTICIPLE | V etiraf_etdi=admit .
      clauses: 2=O 3=in-S2
      also:
        - S3 V3 S2 C2 V2 S V
        - S V S3 V3 S2 C2 V2
      not: aldığı > aldı / almaq @relative-by-verb-form(aldığı) / aldığım @subject-as-owner
    nested-clauses.3:
      say: T3 dünən=yesterday | S3 yük_maşınları=truck+PLURAL+POSSESSIVE | V3 toqquşan=collide+PARTICIPLE@nested-clauses | S2 sürücülərin=driver+PLURAL+GENITIVE | T2 hələ_də=still | P2 xəstəxanada=hospital+in | V2 olub-olmadığını=be+whether+PARTICIPLE | V bilirsən=know+you ?
      clauses: 2=O 3=in-S2
      also:
        - ((T3 S3)-V3-S2-T2-P2-V2 V)
        - (T3 S3) V3 S2 P2 T2 V2 V
    nested-clauses.4:
      say: C şadam=glad+be+i | L2 ki=that-clause , | S3 redaktorumun=editor+my+GENITIVE | C3 artıq=superfluous | V3 hesab_etdiyi=consider-regard+PARTICIPLE@nested-clauses | S2 fəsil=chapter | C2 oxucuların=reader+PLURAL+GENITIVE sevimlisi=favorite | V2 oldu=become .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S həkimlər=doctor+PLURAL | V xəbərdarlıq_edirlər=warn | L2 ki=that-clause , | M3 [ çox=very>too ] az=little-amount | V3 yatan=sleep+PARTICIPLE@nested-clauses | S2 insanlar=people | M2 infeksiyalara=infection+PLURAL+DATIVE | C2 daha=more meyillidirlər=prone+be .
      clauses: 2=O 3=in-S2
      also:
        - həkimlər xəbərdarlıq edirlər ki, az yatan insanlar infeksiyalara daha çox meyillidirlər.
        - S V L2 , M2 M3 V3 S2 C2
      not: yatan insanlar > insanlar yatan @relative-before-noun / yatır insanlar / yatmaq insanlar @relative-by-verb-form(yatan)
    the-aside.1:
      say: S qərar=decision , | X@aside-after-phrase etiraf_edək=admit+we>must+say@extra-information [ ki=PARTICLE ] , | M çox=very>too tələsik=quickly:tələsik və=and [ heç_bir=none>any ] məsləhətləşmə=consultation olmadan=without | V verildi=give+PASSIVE>make .
      also:
        - X , S M V
        - qərar, etiraf edək ki, heç bir məsləhətləşmə olmadan və çox tələsik verildi.
        - etiraf edək ki, qərar heç bir məsləhətləşmə olmadan və çox tələsik verildi.
        - qərar çox tələsik və heç bir məsləhətləşmə olmadan verildi, etiraf edək.
      not: etiraf_edək > etiraf_etmək / etiraf_edən / etiraf_edəndə @fixed-expression(etiraf_edək_ki)
    the-aside.2:
      say: S böyük_qardaşım=older-brother+my – | X2@comment-first yeri_gəlmişkən=incidentally@extra-information , | O2 uzun=long çıxışlardan=speech+PLURAL+ABLATIVE | V2 zəhləsi_gedir=abhor:zəhləsi_getmək – | T az_qala=almost iki=two saat=hour | V danışdı=speak .
      also: S T V – X2 , O2 V2
      not: yeri_gəlmişkən > yerə_gəlmişkən / yeri_getmişkən / yer_gəlmişkən @fixed-expression(yeri_gəlmişkən)
    the-aside.3:
      say: S dağ=mountain yolu=road , | X2 yəqin_ki=probably , | V2 xatırlayırsınız=remember+you:siz@extra-information , | T qışda=winter+in | M təhlükəli=dangerous>treacherous olması=be+VERBAL_NOUN ilə=with | V ad_çıxarıb=notoriously:ad_çıxarmaq .
      also: X2 , V2 , (S T) M V / S T , X2 , V2 , M V / S T M V , X2 , V2
    the-aside.4:
      say: S [ onun=her ] anasına=mother+her+DATIVE oxşarlığı=resemblance , | X@aside-after-phrase [ heç=EMPHASIS ] şişirtmirəm=exaggerate+not+i@extra-information , | C [ həqiqətən=really ] heyrətamizdir=uncanny+be .
      also: X , S C / S C , X
    the-aside.5:
      say: S üsulumuz=method+our , | L2 [ əgər=if ] | O2 buna=this+DATIVE>it | C2 üsul=method | V2 demək=say>call-name olarsa=may-allowed+if>can@extra-information , | T əvvəlcə=at-first | C xeyli=rather nizamsız=haphazard | V idi=be+PAST .
      also:
        - T S , L2 O2 C2 V2 , C V / L2 O2 C2 V2 , (S T) C V / (S T) C V , L2 O2 C2 V2
        - S T , L2 O2 C2 V2 , C V
      not: demək olarsa > deyir olarsa / desə olarsa @verb-form-before(olarsa,INFINITIVE) / demək olarsə @vowel-harmony
    story.1:
      say: S Leo=leo | V qorxurdu=fear-verb | L2 ki=that-clause , | R3 obrazlarına=character-story+PLURAL+his | V3 ilham_verən=inspire:ilham_vermək+PARTICIPLE | S2 dostları=friend+PLURAL | O2 öz=own>their portretlərindən=portrait+PLURAL+ABLATIVE | V2 inciyəcəklər=resent .
      clauses: 2=O 3=in-S2
    story.2:
      say: S roman=novel , | X@aside-after-phrase etiraf_edək=admit+we ki=PARTICLE , | O onların=their bütün=all qəribəliklərini=idiosyncrasy+PLURAL+ACCUSATIVE | M ətraflı=in-detail | V təsvir_edirdi=describe .
    story.3:
      say: S2 təkəbbürlü=haughty kraliçanın=queen+GENITIVE prototipi=model-original xanım_Novak=ms-novak | M2 onunla=he+with | V2 görüşmək=meet>see istəyəndə=want+when-link+CONVERB>ask-request | S Leo=leo>his | V təlaşa_düşdü=consternation:təlaşa_düşmək .
    story.4:
      say: X məncə=think:məncə+i , | S2 hamının=everyone+GENITIVE | C2 ağır_xasiyyətli=difficult:ağır_xasiyyətli | V2 adlandırdığı=call-name+PARTICIPLE | S kraliça=queen | C sizin=your:sizin yeganə=sole ağıllı=sensible obrazınızdır=character-story+be .
      clauses: 2=in-S
    story.5:
      say: T sonra=then | M2 bir=one kəlmə=word:kəlmə də=even:də | V2 məzəmmət_etmədən=reproach+without+CONVERB | R ona=he+DATIVE | O qırx=forty orfoqrafiya=spelling səhvinin=mistake+GENITIVE siyahısını=list+ACCUSATIVE | V uzatdı=hand-verb+she .
  questions:
    - Xanım Novak kraliça haqqında nə düşünürdü? | Ağıllıdır. | Qəddardır. | Darıxdırıcıdır.
    - O, Leoya nə verdi? | Səhvlərin siyahısını. | Vəkilinin məktubunu. | İmzalamaq üçün kitab.

near-misses:
  title: Bir addımlıqda
  patterns:
    deciding-factor:
      name: Həlledici amili göstərmək
      shape: S olmasaydı , S V+ardı
      notes: were-it-not-with(olmasaydı) unreal-result-with(-ardı)
    on-the-verge:
      name: Baş verməsinə az qalan iş
      shape:
        - S V+maq üzrədir
        - S az qalırdı V+sın
      notes: on-the-verge-with(üzrə) nearly-with(az_qalırdı)
  sentences:
    deciding-factor.1:
      say: S2 illik=annual subsidiya=subsidy | V2 olmasaydı=be+not+CONDITIONAL@were-it-not-with(olmasaydı) , | S teatr=theater | T çoxdan=long-ago | V bağlanardı=close:bağlanmaq .
      also: S2 V2 , T S V / S T V , S2 V2 / S , S2 V2 , T V
      not: olmasaydı > olmadı / olmamaq @were-it-not-with(olmasaydı) / olməsəydi @vowel-harmony
    deciding-factor.2:
      say: S2 [ sizin=your:sizin ] müdrik=wise nəsihətiniz=counsel+POSSESSIVE | V2 olmasaydı=be+not+CONDITIONAL@were-it-not-with(olmasaydı) , | O o=that müqaviləni=contract+ACCUSATIVE | V imzalayardım=sign+i .
      also:
        - O V , S2 V2
        - O , S2 V2 , V
      not: imzalayardım > imzaladım / imzalayıram @unreal-result-with(-ardı) / imzalayərdim @vowel-harmony
    deciding-factor.3:
      say: S2 hər=every>daily gün=day>daily qab=dishes:qab yumaq=wash əziyyəti=drudgery:əziyyət | V2 olmasaydı=be+not+CONDITIONAL@were-it-not-with(olmasaydı) , | S işim=job+my | C mükəmməl=perfect | V olardı=be .
      also: S C V , S2 V2 / S , S2 V2 , C V
    deciding-factor.4:
      say: S2 qapıçımızın=goalkeeper+our+GENITIVE qeyri-adi=unusual>remarkable çevikliyi=agility | V2 olmasaydı=be+not+CONDITIONAL>without@were-it-not-with(olmasaydı) , | P finalda=final-match+in | V uduzardıq=lose-game+we .
      also: P V , S2 V2
      not: olmasaydı > olmadı / olmamaq @were-it-not-with(olmasaydı) / olmasaydıq @verb-agrees
    deciding-factor.5:
      say: S2 cəsarətsizliyi=timidity+his | V2 olmasaydı=be+not+CONDITIONAL@were-it-not-with(olmasaydı) , | O [ onun=his ] musiqi=music qabiliyyətini=aptitude+ACCUSATIVE | S hamı=everyone | V bilərdi=know .
      also:
        - S2 V2 , S O V / (S O) V , S2 V2
        - onun cəsarətsizliyi olmasaydı, musiqi qabiliyyətini hamı bilərdi.
        - onun cəsarətsizliyi olmasaydı, hamı musiqi qabiliyyətini bilərdi.
        - O , S2 V2 , S V
    on-the-verge.1:
      say: S şirkət=company | C iflas=collapse-noun astanasında=verge+on@on-the-verge-with(astanasında) | V idi=be+PAST | L2 ki=when-link:ki , | S2 [ bir=INDEFINITE ] xeyriyyəçi=philanthropist | O2 [ onun=its ] borclarını=debt+PLURAL+ACCUSATIVE | V2 ödədi=pay .
      also: S C V L2 , O2 S2 V2
      not: astanasında > astanada @possessive-ending / astanasına / astanasını @location-case(LOCATIVE)
    on-the-verge.2:
      say: T vaxtilə=once-formerly>formerly | P bu=this çaylarda=river+PLURAL+in | T2 indi=now | S2 nəsli=species:nəsil>extinction | C2 kəsilmək=cut+PASSIVE>extinction üzrə=about-to>verge@on-the-verge-with(üzrə) | V2 olan=be+PARTICIPLE | S balıqlar=fish+PLURAL | V qaynaşırdı=teem .
      clauses: 2=in-S
      also: (T P T2-S2-C2-V2-S) V
    on-the-verge.3:
      say: S [ mən=i ] | O köməkçimi=assistant+my+ACCUSATIVE | V danlamaq=rebuke üzrə=about-to>verge@on-the-verge-with(üzrə) idim=be+PAST | L2 ki=when-link:ki , | O2 [ öz=own ] səhvimi=mistake+my+ACCUSATIVE | V2 gördüm=see+i>notice+i .
      also: O S V L2 , O2 V2
      not: danlamaq üzrə > danlayır üzrə / danlamağa üzrə @verb-form-before(üzrə,INFINITIVE) / üzrə danlamaq @word-before-word(danlamaq,üzrə)
    on-the-verge.4:
      say: T illərlə=year+PLURAL davam_edən=last-verb+PARTICIPLE gümanlardan=conjecture+PLURAL+ABLATIVE sonra=after | S alimlər=scientist+PLURAL | O sirri=mystery+ACCUSATIVE | V açmaq=unravel üzrədirlər=about-to+be>verge@on-the-verge-with(üzrə) .
      also:
        - S T O V
        - S O T V / T O S V
      not: açmaq > açır / açmağa / açan @verb-form-before(üzrə,INFINITIVE)
    on-the-verge.5:
      say: S [ o=she ] , | O xəbərə=news+DATIVE | M o_qədər=so-degree | V sevinmişdi=elated:sevinmək | L2 ki=that-clause , | X2 az_qalırdı=almost:az_qalmaq>verge@nearly-with(az_qalırdı) | V2 ağlasın=cry>tear .
      also: S M O V L2 , X2 V2
    story.1:
      say: S Tom=tom | V yuxuya_getmək=fall-asleep üzrə=about-to>verge idi=be+PAST | L2 ki=when-link:ki , | S2 iti=dog+his | M2 dəli_kimi=hysterically | V2 hürməyə=bark başladı=begin .
    story.2:
      say: O2 heyvanı=animal+ACCUSATIVE | V2 sakitləşdirə=calm-verb bilməyib=can:bilmək+not+CONVERB>unable | M könülsüz=reluctantly | P onun=it+GENITIVE arxasınca=behind:arxasınca>follow | Pb restorana=restaurant+to | V getdi=go+he>follow .
    story.3:
      say: P mətbəxdə=kitchen+in | S isti=hot plitənin=stove+GENITIVE üstündəki=on qarsalanmış=singe:qarsalanmaq dəsmal=towel | V alışmaq=catch-fire üzrə=about-to idi=be+PAST .
    story.4:
      say: S2 qəhrəman=hero-brave>heroic iti=dog+his | V2 olmasaydı=be+not+CONDITIONAL , | S Tom=tom | O hər_şeyini=everything+his | V itirəcəkdi=lose .
    story.5:
      say: S qəhrəman=hero-brave | L isə=whereas>however | O2 plitəyə=stove+DATIVE | V2 məhəl_qoymadan=ignore+CONVERB | M həsrətlə=wistfully | O soyuducuya=refrigerator+DATIVE | V baxırdı=look>gaze .
  questions:
    - Nə alışmaq üzrə idi? | Dəsmal. | Pərdə. | Menyu.
    - İti əslində nə maraqlandırırdı? | Soyuducu. | Tüstü. | Bayırdakı pişik.

economy:
  title: Sözə qənaət
  patterns:
    leaving-out-repeats:
      name: Təkrarlanan sözləri buraxmaq
      shape: S O V , S isə O
      notes: repeat-left-out whereas-with(isə)
    former-and-latter:
      name: Deyilənlərə sıra ilə işarə etmək
      shape:
        - birincisi C , ikincisi isə C
        - S və S müvafiq olaraq O və O V
      notes: former-latter-with(birincisi,ikincisi) respectively-with(müvafiq_olaraq)
  sentences:
    leaving-out-repeats.1:
      say: S bəziləri=some+people | O xoşbəxtliyi=happiness+ACCUSATIVE | P sərbəstlikdə=spontaneity+in | V tapır=find , | S2 başqaları=other+PLURAL | L2 [ isə=whereas>and@repeat-left-out ] | P2 diqqətlə=carefully planlaşdırılmış=plan-verb+PASSIVE rejimdə=routine+in .
      clauses: 2=main
      also: (S O) P , S2 L2 P2 V / O S P V , S2 L2 P2
      not: rejimdə > rejim / rejimə / rejimin @parallel-halves
    leaving-out-repeats.2:
      say: E kiçik_bacımın=younger-sister+my+GENITIVE | M elmdə=science+in | S səriştəsi=knack | V var=exist>have , | E2 mənim=i+GENITIVE | L2@aside-after-phrase isə=whereas>and@repeat-left-out | M2@focus-last aşpazlıqda=cooking+in .
      clauses: 2=main
      also: M E S V , M2 L2 E2
      not: mənim > mən / məni / mənə @parallel-halves
    leaving-out-repeats.3:
      say: S birinci=first:birinci tənqidçi=critic | O romanı=novel+ACCUSATIVE | C lirik=lyrical | V adlandırdı=call-name , | S2 ikincisi=second | C2 sentimental=sentimental:sentimental@repeat-left-out , | S3 üçüncüsü=third | L3 [ isə=whereas>and ] | C3 cansıxıcı=tedious .
      clauses: 2=main 3=main
      also: (S O) C , S2 C2 , S3 L3 C3 V / O S C V , S2 C2 , S3 L3 C3
    leaving-out-repeats.4:
      say: S [ biz=we ] | R təqdimata=presentation+DATIVE | O iki=two saat=hour | V ayırdıq=allot , | R2 suallara=question+PLURAL+DATIVE | L2@aside-after-phrase isə=whereas>and@repeat-left-out | O2 cəmi=only:cəmi on=ten dəqiqə=minute .
      clauses: 2=main
      also:
        - S R O , R2 L2 O2 V
        - R S O V , R2 L2 O2
        - S R O V , R2 O2 / S R O , R2 O2 V ~L2
      not: suallara > suallar / sualları / sualların @parallel-halves
    leaving-out-repeats.5:
      say: S [ o=she ] , | O2 iclasdan=meeting+ABLATIVE | V2 yayınmaq=avoid+INFINITIVE | L2 üçün=for>so-that | V özünü_xəstəliyə_vura=feign:özünü_xəstəliyə_vurmaq+illness bilərdi=can:bilmək , | L3 amma=but | O3 [ bunu=this+ACCUSATIVE@stand-in-word(bunu) ] | V3 etmədi=do+not>choose+not .
      clauses: 3=main
      also:
        - O2 V2 L2 S V , L3 O3 V3
        - O2 V2 L2 V , L3 S O3 V3
    former-and-latter.1:
      say: E [ mənim=i+GENITIVE ] | S pişiyim=cat+my və=and itim=dog+my | V var=exist>have , | S2 birincisi=former-first@former-latter-with(birincisi,ikincisi) | C2 tənbəldir=lazy+be , | S3 ikincisi=latter | L3 [ isə=whereas>and ] | C3 enerjilidir=energetic+be .
      clauses: 2=main 3=main
      also:
        - mənim itim və pişiyim var, birincisi enerjilidir, ikincisi isə tənbəldir.
        - mənim bir pişiyim və itim var, birincisi tənbəldir, ikincisi isə enerjilidir.
        - mənim pişiyim və bir itim var, birincisi tənbəldir, ikincisi isə enerjilidir.
      not: birincisi > bir @former-latter-with(birincisi,ikincisi) / birincisini / birincisinə @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P əsas=main binada=building+in və=and əlavə_korpusda=annex+in | M müvafiq_olaraq=respectively@respectively-with(müvafiq_olaraq) | S iyirmi=twenty və=and on_iki=twelve otaq=room | V var=exist>have .
      also:
        - M P S V
        - əlavə korpusda və əsas binada müvafiq olaraq on iki və iyirmi otaq var.
      not: müvafiq_olaraq > müvafiq_olmaq / müvafiq_olur / müvafiq_olsa @fixed-expression(müvafiq_olaraq)
    former-and-latter.3:
      say: M2 yaltaqlıqla=flattery+with səmimi=candid tənqid=criticism arasında=between | V2 seçim_etməli=choose:seçim_etmək+must olsam=be+if+i , | O ikincini=latter+ACCUSATIVE@stand-in-word(ikincini) | V üstün_tutaram=prefer+i .
      also: O V , M2 V2
      not: ikincini > ikini @word-for-this-sense(ikinci,iki) / ikincidə / ikinciyə @verb-takes-case(üstün_tutmaq,ACCUSATIVE)
    former-and-latter.4:
      say: S [ onların=their ] oğlu=son və=and qızı=daughter | M müvafiq_olaraq=respectively@respectively-with(müvafiq_olaraq) | O zoologiya=zoology və=and antropologiya=anthropology | V oxuyurlar=study .
      also: onların qızı və oğlu müvafiq olaraq antropologiya və zoologiya oxuyurlar.
    former-and-latter.5:
      say: S [ biz=we ] | O həm=both:həm taxtanı=wood+ACCUSATIVE , həm_də=and:həm_də poladı=steel+ACCUSATIVE | V nəzərdən_keçirdik=consider , | L2 amma=but | S2 yalnız=only ikincisi=latter@stand-in-word(ikincisi) | C2 yetərincə=sufficiently davamlı=durable | V2 idi=be+PAST .
      clauses: 2=main
      also: O S V , L2 S2 C2 V2 / S O V , L2 C2 S2 V2
    story.1:
      say: S Tom=tom və=and Ömər=omar | P şorba=soup müsabiqəsində=contest+in | V iştirak_etdilər=take-part , | S2 birincisi=former-first | M2@manner-after-subject inamla=confidently , | S3 ikincisi=latter | L3 isə=whereas>and | M3@manner-after-subject səhvən=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | O zəngin=formidable:zəngin bir=INDEFINITE nadir=rare ədviyyat=spice kolleksiyası=collection | V gətirdi=bring , | S2 Ömər=omar | L2 isə=whereas>and | O2 bircə=sole:bircə soğan=onion .
      clauses: 2=main
    story.3:
      say: S aşpaz=cook-noun və=and müəllim=teacher | M2 müvafiq_olaraq=respectively | O2 ikinci=second və=and birinci=first:birinci yerləri=place+PLURAL | V2 tutaraq=hold+CONVERB>finish-rank | O hamını=everyone+ACCUSATIVE | V heyrətə_saldılar=amazement:heyrətə_salmaq .
    story.4:
      say: S Ömər=omar | R3 münsiflərə=judge-contest+PLURAL+DATIVE | O3 Tomun=tom+GENITIVE ehtiyat=spare qazanını=pot+ACCUSATIVE | V3 apardığını=take-somewhere+PARTICIPLE>carry | V2 biləndə=know+when-link+CONVERB>discover | V dəhşətə_gəldi=aghast:dəhşətə_gəlmək .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | O öz-özünə=self+DATIVE uduzmağı=lose-game+ACCUSATIVE | M alicənablıqla=magnanimous:alicənablıq+with | V qarşıladı=receive:qarşılamaq , | L2 ona_görə_də=so | S2 medal=medal | R2 ona=he+DATIVE | V2 qaldı=remain>keep , | S3 güllər=flower+PLURAL | L3 isə=whereas>and | R3@focus-last Ömərə=omar+DATIVE .
      clauses: 2=main 3=main
  questions:
    - Ömər niyə qalib gəldi? | Səhvən Tomun şorbasını təqdim etmişdi. | Nadir ədviyyatlar işlətmişdi. | Münsiflər soğanı çox sevirdilər.
    - Ömərə nə qaldı? | Güllər. | Medal. | Qazan.

the-last-word:
  title: Son söz
  patterns:
    conceding-then-returning:
      name: Razılaşıb öz fikrinə qayıtmaq
      shape: düzdür , S V , amma S V
      notes: concede-return-with(düzdür,amma)
    all-the-more:
      name: Fikri gücləndirən səbəb
      shape:
        - S ona görə daha da C+dır ki , S V
        - S V+dığı üçün S daha da C+dır
      notes: all-the-more-with(daha_da) fixed-pair(ona_görə,ki)
  sentences:
    conceding-then-returning.1:
      say: X düzdür=admittedly@concede-return-with(düzdür,amma) , | S üsul=method | V köhnəlib=outmoded:köhnəlmək , | L2 amma=but | T2 hələ_də=still | M2 bütün=all>any digərlərindən=other:digər+than | M2b yaxşı=well | V2 işləyir=work-function .
      clauses: 2=main
      also:
        - (X , S V / S , X , V / S V , X) , L2 (T2 M2) M2b V2
        - S V , L2 (T2 M2) M2b V2 ~X
      not: amma > çünki / yoxsa / üçün @concede-return-with(düzdür,amma)
    conceding-then-returning.2:
      say: X@comment-first doğrudur=true+be@concede-return-with(doğrudur,lakin) , | O bir_çox=many:bir_çox tapşırığı=task+ACCUSATIVE | V avtomatlaşdırmaq=automate olar=may-allowed>can , | L2 lakin=however>but | S2 insan=human:insan mühakiməsi=judgment | X2 yenə_də=nevertheless>remain | C2 hər_şeydən=everything+than>paramount vacibdir=necessary:vacib+be>paramount .
      clauses: 2=main
      also: (X , O V / O , X , V) , L2 (S2 X2) C2
    conceding-then-returning.3:
      say: S [ o=he ] , | C guşənişin=recluse | V ola=be bilər=may:bilmək@concede-return-with(ola_bilər,amma) , | L2 amma=but | T2 heç_vaxt=never | O2 qonşuya=neighbor+DATIVE kömək_etməkdən=help+ABLATIVE | V2 imtina_etməyib=refuse+not .
      clauses: 2=main
      also: S , C V , L2 O2 T2 V2 / C V , L2 S T2 O2 V2 / C V , L2 S , O2 T2 V2
      not: imtina_etməyib > imtina_edib @negative-concord(heç_vaxt) / imtina_etməmişəm / imtina_etməmək @verb-agrees
    conceding-then-returning.4:
      say: V qəbul_edirəm=concede:qəbul_etmək+i@concede-return-with(qəbul_edirəm,amma) | L2 [ ki=that-clause ] , | C2 yorğun=tired | V2 idin=be+you+PAST , | L3 amma=but | S3 bu=this>that | O3 [ sənin=your ] alçaldıcı=disparaging sözlərinə=word+PLURAL+DATIVE>remark | V3 haqq_qazandırmır=excuse-verb+not .
      clauses: 2=O 3=main
      also: C2 V2 , V , L3 S3 O3 V3
    conceding-then-returning.5:
      say: X əlbəttə=of-course@concede-return-with(əlbəttə,amma) , | S tərəddüdlərimiz=qualm+PLURAL+our | V var=exist>have idi=PAST , | L2 amma=but | S2 fakt=fact | C2 budur=this+be>remain | L3 ki=that-clause , | S3 plan=plan | V3 baş_tutdu=succeed:baş_tutmaq .
      clauses: 2=main 3=in-C2
      also: (S , X , V / S V , X) , L2 S2 C2 L3 , S3 V3
      not: amma > yoxsa / üçün / ilə @concede-return-with(əlbəttə,amma)
    all-the-more.1:
      say: S [ onun=her ] uğuru=success | M ona_görə=so>because | C daha=more>all-the-more [ da=EMPHASIS@all-the-more-with(daha_da) ] diqqətəlayiqdir=remarkable+be | L2 ki=that-clause>because , | V3 nümunə_götürəcəyi=emulate+PARTICIPLE | S2 heç_kim=nobody | V2 yox=not+exist:yox>have idi=PAST .
      clauses: 3=in-S2
      also: M S C L2 , V3 S2 V2
      not: ki > üçün / kimi / nə @fixed-pair(ona_görə,ki)
    all-the-more.2:
      say: S2 ev=house | C2 uşaqla=child+with dolu=full | V2@clause-before-main olduğu=be+PARTICIPLE | L2 üçün=for>because | S sükut=silence | C daha_da=all-the-more@all-the-more-with(daha_da) narahatedici=unnerving | V idi=be+PAST .
      also: S , S2 C2 V2 L2 , C V / S C V , S2 C2 V2 L2
      not: daha_da > daha_də @vowel-harmony / ən_də / da_daha @all-the-more-with(daha_da)
    all-the-more.3:
      say: S2 [ siz=you:siz+POLITE ] | C2 bu_qədər=so-degree:bu_qədər məşğul=busy | V2@clause-before-main olduğunuz=be+PARTICIPLE | L2 üçün=for>because | O ziyarətinizə=visit-noun+your+DATIVE | M daha_da=all-the-more@all-the-more-with(daha_da) [ çox=much ] | V dəyər_verirəm=value-verb+i .
      also:
        - O (S2-C2-V2-L2 M-V)
        - S2 C2 V2 L2 M O V
    all-the-more.4:
      say: S [ bu=this ] səhv=mistake | P2 dəqiqlik=accuracy haqqında=about kitabda=book+in | V2@clause-before-main olduğu=be+PARTICIPLE>appear | L2 üçün=for>because | C daha_da=all-the-more@all-the-more-with(daha_da) gülüncdür=ludicrous+be>ironic .
      also:
        - P2 V2 L2 S C
        - S C , P2 V2 L2
      not: olduğu üçün > olur üçün / olmaq üçün @reason-with(-duğu_üçün) / üçün olduğu @word-before-word(olduğu,üçün)
    all-the-more.5:
      say: P2 ətrafda=vicinity+in | S2 başqası=other | V2@clause-before-main olmadığı=be+not+PARTICIPLE>exist+none | L2 üçün=for>because | S bu=this kitabxana=library | E bizə=we+DATIVE | M daha_da=all-the-more@all-the-more-with(daha_da) [ çox=much ] | C lazımdır=need .
      also:
        - (P2-S2-V2-L2 S E) M C
        - (S E) M C , P2 S2 V2 L2
    story.1:
      say: P2 şəhərə=town+to | V2 gələndən=come+CONVERB>arrive | L2 on=ten il=year sonra=after | S Mia=mia | O bütün=all dostlarını=friend+PLURAL+her | P şam_yeməyinə=dinner+to | V dəvət_etdi=invite .
    story.2:
      say: X düzdür=admittedly , | O sizi=you-plural+ACCUSATIVE | T tez-tez=often | V gözlətmişəm=wait+CAUSATIVE+i , | L2 amma=but | T2 bu_axşam=tonight | M2 birinci=first:birinci | S2 mən=i | V2 gəldim=come>arrive .
      clauses: 2=main
    story.3:
      say: S dostluğunuz=friendship+your | M ona_görə=so>because | C daha_da=all-the-more qiymətlidir=precious+be | L2 ki=that-clause>because , | S2 mən=i | P2 bura=here:bura | M2 yad_adam=stranger kimi=as | V2 gəlmişdim=come .
    story.4:
      say: M sözsüz=tacit razılaşmaya=agreement:razılaşma+DATIVE əsasən=in-accordance-with:əsasən | S heç_kim=nobody | V demədi=say+not>mention | L2 ki=that-clause , | S2 Leo=leo | O2 onun=her qol_saatını=watch-noun+ACCUSATIVE | M2 bir=one saat=hour irəli=ahead:irəli | V2 çəkib=set-clock:çəkmək .
      clauses: 2=O
    story.5:
      say: X əziz=dear Mia=mia , | Xb bəlkə=perhaps>may də=PARTICLE , | T həmişə=always | Tb vaxtında=on-time>punctual | V gəlmirsiniz=come+not+you:siz , | L2 amma=but | O2 sizi=you:siz+ACCUSATIVE gözləməyə=wait+DATIVE>wait-noun | T2 həmişə=always | V2 dəyib=worth:dəymək .
      clauses: 2=main
  questions:
    - Mia nəyi qeyd edirdi? | Şəhərə gəlişinin on illiyini. | Ad gününü. | Yeni studiyasının açılışını.
    - O niyə birinci gəldi? | Leo onun saatını irəli çəkmişdi. | Taksi ilə gəlmişdi. | O birilər yolu azmışdılar.
