imagining:
  title: Xəyallar
  patterns:
    unreal-condition:
      name: Başqa vəziyyəti təsəvvür etmək
      shape: S V+saydı , S O V+ardı
      notes: unreal-condition-with(-saydı) unreal-result-with(-ardı) past-form-for-unreal
      forms:
        - olmaq → olsaydı, olardı
        - qalmamaq → qalmasaydı, qalmazdı
    making-wishes:
      name: Arzu bildirmək
      shape: kaş S V+aydı
      notes: wish-with(kaş) verb-form-after(kaş,OPTATIVE)
      forms:
        - olmaq → olaydı
        - görə bilmək → görə biləydi
  sentences:
    unreal-condition.1:
      say: L2 [ əgər=if ] | M2 [ daha=more ] çox=much | S2 vaxtım=time+my | V2 olsaydı=be+CONDITIONAL>have+if@unreal-condition-with(-saydı) , | O başqa=other [ bir=INDEFINITE ] dil=language | V öyrənərdim=learn+i@unreal-result-with(-ərdi) .
      also:
        - L2 S2 M2 V2 , O V / O V , L2 (M2 S2) V2
        - əgər daha çox vaxtım olsaydı, bir başqa dil öyrənərdim.
        - əgər çox vaxtım olsaydı, daha bir dil öyrənərdim.
        - S2 L2 M2 V2 , O V
      not: olsaydı > varsaydı / olmaq @unreal-condition-with(olsaydı) / olsaydım @verb-agrees
    unreal-condition.2:
      say: L2 [ əgər=if ] | S2 [ sən=you ] | C2 milyonçu=millionaire | V2 olsaydın=be+CONDITIONAL@unreal-condition-with(-saydı) , | O nə=what | V edərdin=do+you@unreal-result-with(-ərdi) ?
      also: S2 L2 C2 V2 , O V / L2 C2 V2 , S2 O V / O V , L2 S2 C2 V2 / S2 O V , L2 C2 V2
      not: edərdin > edirsən / etdin @unreal-result-with(-ərdi) / edardın @vowel-harmony
    unreal-condition.3:
      say: L2 [ əgər=if ] | S2 maaşımız=salary+our | C2 [ daha=more ] yüksək=high | V2 olsaydı=be+CONDITIONAL@unreal-condition-with(-saydı) , | O [ daha=more ] böyük=big mənzil=apartment | V alardıq=buy+we@unreal-result-with(-ardı) .
      also: S2 L2 C2 V2 , O V / O V , L2 S2 C2 V2
      not: alardıq > aldıq / alırıq @unreal-result-with(-ardı) / alərdik @vowel-harmony
    unreal-condition.4:
      say: P2 bu=this tuneldə=tunnel+in | S2 işıqlandırma=lighting | C2 [ daha=more ] yaxşı=good | V2 olsaydı=be+if@unreal-condition-with(-saydı) , | S velosipedçilər=cyclist+PLURAL | O özlərini=self+ACCUSATIVE | C [ daha=more ] təhlükəsiz=safe | V hiss_edərdilər=feel .
      also: (P2 S2 C2 / S2 P2 C2 / P2 C2 S2) V2 , S O C V / S O C V , P2 (S2 C2) V2 / S , P2 (S2 C2) V2 , O C V
    unreal-condition.5:
      say: L2 [ əgər=if ] | S2 arılar=bee+PLURAL | V2 yoxa_çıxsaydı=disappear+CONDITIONAL@unreal-condition-with(-saydı) , | S bir_çox=many:bir_çox bitki=plant növü=species | V sağ_qalmazdı=survive+not@unreal-result-with(-mazdı) .
      also:
        - S2 L2 V2 , S V / S V , L2 S2 V2
        - S , L2 S2 V2 , V
    making-wishes.1:
      say: X kaş=wish:kaş@wish-with(kaş) | T səhərlər=morning+PLURAL | M [ daha=more ] çox=much | S enerjim=energy+my | V olaydı=be+OPTATIVE>have .
      also: (X T) (M S) V / X S T M V / T (M S) V , X
      not: olaydı > var / olur @verb-form-after(kaş,OPTATIVE) / olaydım @verb-agrees
    making-wishes.2:
      say: X kaş=wish:kaş@wish-with(kaş) | S otaq_yoldaşım=roommate+my | M belə=such>so-degree bərkdən=loudly | V xoruldamayaydı=snore+not+OPTATIVE .
      also: S X M V / S M V , X
      not: xoruldamayaydı > xoruldamır / xoruldamadı @verb-form-after(kaş,OPTATIVE) / xoruldamayaydım @verb-agrees
    making-wishes.3:
      say: S Sara=sara | V istərdi=want>wish@wish-with(istərdi) | L2 [ ki=that-clause ] , | S2 xəstəxanadakı=hospital+at qrafiki=schedule+her | C2 [ daha=more ] çevik=flexible | V2 olsun=be+IMPERATIVE .
      clauses: 2=O
    making-wishes.4:
      say: X kaş=wish:kaş@wish-with(kaş) | O bu=this göyqurşağını=rainbow+ACCUSATIVE | M bizimlə=we+with [ birlikdə=together ] | V görə=see biləydin=can:bilmək+you+OPTATIVE .
      also:
        - (X O M) V / O M V , X
        - X M V O / X O V M
      not: biləydin > bilirsən / bildin @verb-form-after(kaş,OPTATIVE) / bilaydın @vowel-harmony
    making-wishes.5:
      say: S [ siz=you:siz+POLITE ] | T [ heç=ever ] | P2 sakit=quiet şəhərətrafı=suburb qəsəbədə=town:qəsəbə+in | V2 yaşamağı=live+INFINITIVE+ACCUSATIVE | V arzulayırsınız=wish@wish-with(arzulamaq) ?
      clauses: 2=O
      also:
        - (S T P2-V2) V
        - siz heç şəhərətrafı sakit qəsəbədə yaşamağı arzulayırsınız?
    story.1:
      say: S yorğun=tired və=and qaşqabaqlı=gloomy Tom=tom | P isti=hot mətbəxində=kitchen+his+in | O kartof=potato | V soyur=peel .
    story.2:
      say: X kaş=wish:kaş | M restoran=restaurant əvəzinə=instead-of | S yaxtam=yacht+my | V olaydı=be+OPTATIVE>have .
    story.3:
      say: S2 yaxtan=yacht+your | V2 olsaydı=be+if>have+if , | T bütün=all günü=day | O nə=what | V edərdin=do+you ?
    story.4:
      say: P2 bir=INDEFINITE adaya=island+to | V2 üzüb=sail+CONVERB | R kənd_sakinləri=villager+PLURAL üçün=for | O balıq=fish buğlaması=stew:buğlama | V bişirərdim=cook+i .
    story.5:
      say: X təbrik_edirəm=congratulations , | T indicə=just | O daha=more>other bir=one restoran=restaurant | V açdın=open+you !
  questions:
    - Tom xəyal qurarkən nə edir? | Kartof soyur. | Qab yuyur. | Çörək bişirir.
    - Tom adada nə edərdi? | Camaat üçün yemək bişirərdi. | Çimərlikdə yatardı. | Ev tikərdi.

regrets:
  title: Peşmanlıq
  patterns:
    unreal-past:
      name: Keçmişi başqa cür təsəvvür etmək
      shape: S V+saydı , S V+ardı
      notes: unreal-past-with(-saydı) unreal-result-with(-ardı) unreal-result-with(-acaqdı)
      forms:
        - çıxmaq → çıxsaydım
        - çatmaq → çatardım, çatacaqdım
    past-mistakes:
      name: Nə etmək lazım idi
      shape:
        - S O V+malı idi
        - S gərək O V+aydı
      notes: should-have-with(-malı_idi) verb-form-after(gərək,OPTATIVE)
  sentences:
    unreal-past.1:
      say: L2 [ əgər=if ] | T2 [ daha=more ] tez=early | V2 çıxsaydım=exit+CONDITIONAL+i>leave+i@unreal-past-with(-saydı) , | O qatara=train+DATIVE | V çatardım=catch-transport+i .
      also: O V , L2 T2 V2
      not: çatardım > çatıram / çatdım @unreal-result-with(-ardı) / çatərdim @vowel-harmony
    unreal-past.2:
      say: L2 [ əgər=if ] | S2 [ sən=you ] | O2 reseptə=recipe+DATIVE | V2 əməl_etsəydin=follow-advice+CONDITIONAL>follow@unreal-past-with(-səydi) , | S blinlər=pancake+PLURAL | V yanmazdı=burn-intransitive+not .
      also:
        - (L2 S2 O2) V2 , S V / S V , L2 S2 O2 V2
        - S , L2 S2 O2 V2 , V
      not: yanmazdı > yanmadı / yanmır @unreal-result-with(-mazdı) / yanmazdın @verb-agrees
    unreal-past.3:
      say: L2 [ əgər=if ] | O2 başqa=other marşrut=route | V2 seçsəydik=choose+CONDITIONAL+we@unreal-past-with(-səydi) , | T [ daha=more ] tez=early>soon | V çatardıq=arrive+we .
      also: T V , L2 O2 V2
      not: seçsəydik > seçirik / seçmək @unreal-past-with(-səydi) / seçsaydıq @vowel-harmony
    unreal-past.4:
      say: L2 [ əgər=if ] | S2 helikopter=helicopter | V2 gəlməsəydi=come+not+CONDITIONAL@unreal-past-with(-səydi) , | S dənizçilər=sailor+PLURAL | V boğulacaqdılar=drown@unreal-result-with(-acaqdı) .
      also: S2 L2 V2 , S V / S V , L2 S2 V2 / S , L2 S2 V2 , V
    unreal-past.5:
      say: S2 işəgötürəni=employer+her | R2 [ ona=she+DATIVE ] | O2 daha=more çox=much maaş=salary | V2 versəydi=give+if>pay+if@unreal-past-with(-səydi) , | S [ o=she ] | V istefa_verərdimi=resign+QUESTION ?
      also:
        - R2 S2 O2 V2 , S V / S V , S2 R2 O2 V2 / S , S2 R2 O2 V2 , V
        - S2 R2 O2 V2 , V S
    past-mistakes.1:
      say: S [ mən=i ] | O müqaviləni=contract+ACCUSATIVE | M daha=more diqqətlə=carefully | V oxumalı=read+should idim=PAST@should-have-with(-malı_idi) .
      also: O S M V / S M O V
      not: oxumalı idim > oxumalıyam idi @person-ending-on(idi) / oxuməli idim @vowel-harmony / idim oxumalı @word-before-word(oxumalı,idim)
    past-mistakes.2:
      say: S [ siz=you:siz+POLITE ] | O2 bu=this dərmanı=medication+ACCUSATIVE | V2 içməzdən=drink+CONVERB>take-medicine | L2 əvvəl=before | M həkimlə=doctor+with | V məsləhətləşməli=consult+should idiniz=PAST@should-have-with(-məli_idi) .
      also: (S O2-V2-L2 M) V
    past-mistakes.3:
      say: S [ biz=we ] | X gərək=should@should-have-with(gərək_xərcləməyəydik) | O bütün=all əmanətimizi=savings+our+ACCUSATIVE | M mebelə=furniture+DATIVE | V xərcləməyəydik=spend+not+OPTATIVE .
      also: (S X O) M V / S O M (X V) / (S X) M O V
      not: xərcləməyəydik > xərcləmədik / xərcləmirik @verb-form-after(gərək,OPTATIVE) / xərcləməyəydi @verb-agrees
    past-mistakes.4:
      say: S istehsalçı=manufacturer | R müştərilərə=customer+PLURAL+DATIVE | M nasaz=faulty kabellər=cable+PLURAL haqqında=about | V xəbərdarlıq_etməli=warn+should idi=PAST@should-have-with(-məli_idi) .
      also: (S R M) V
    past-mistakes.5:
      say: S [ mən=i ] | O onun=her tənqidinə=criticism+DATIVE | M daha=more sakit=quiet>calmly | V cavab_verməli=respond+should idim=PAST@should-have-with(-məli_idi) ?
      also:
        - O S M V
        - S M O V
      not: cavab_verməli idim > cavab_verməliyəm idi @person-ending-on(idi) / cavab_vermək idim @should-have-with(-məli_idi) / idim cavab_verməli @word-before-word(verməli,idim)
    story.1:
      say: S cənab_Silva=mr-silva | P uzun=long səfərdən=trip+from | V qayıdır=return | L2 və=and | O2 bağını=garden+his+ACCUSATIVE | C2 alaq_otları=weed+PLURAL ilə=with dolu=full | V2 görür=see>find .
      clauses: 2=main
    story.2:
      say: X bağışlayın=sorry , | Xb gərək=should | O bağınızı=garden+your+ACCUSATIVE | V baxımsız_qoymayaydım=neglect+not+i .
    story.3:
      say: T sonra=then | S onlar=they | P kol_çəpərinin=hedge+GENITIVE arxasında=behind | O nəhəng=enormous bir=INDEFINITE balqabaq=pumpkin | V tapırlar=find>discover .
    story.4:
      say: S2 mən=i | P2 burada=here | V2 olsaydım=be+if , | O bu=this bitkini=plant+ACCUSATIVE | M alaq_otları=weed+PLURAL ilə=with birlikdə=together | V çıxarardım=remove+i .
    story.5:
      say: S balqabaq=pumpkin | O mükafat=prize | V qazanır=win:qazanmaq , | S2 Ömər=omar | L2 isə=whereas>and | T2 indi=now | M2 fəxrlə=proudly | O2 özünü=self+ACCUSATIVE | C2 bağban=gardener | V2 adlandırır=call-name .
      clauses: 2=main
  questions:
    - Balqabaq harada bitib? | Çəpərin arxasında. | Darvazanın yanında. | Skamyanın altında.
    - Balqabaq tağı niyə salamat qalıb? | Ömər bağı baxımsız qoyub. | Ömər onu hər gün sulayıb. | Cənab Silva onun üstünü örtüb.

getting-things-done:
  title: İş gördürmək
  patterns:
    having-things-done:
      name: İşi başqasına gördürmək
      shape: S O V+dırır
      notes: have-done-with(-dır) have-done-with(-t)
      forms:
        - təmir etmək → təmir etdirmək
        - təmizləmək → təmizlətmək
    making-and-letting:
      name: Məcbur etmək və icazə vermək
      shape:
        - S O+ı V+mağa məcbur edir
        - S R+a V+mağa icazə verir
      notes: causative-with(məcbur_etmək) permission-with(icazə_vermək) verb-takes-case(icazə_vermək,DATIVE)
  sentences:
    having-things-done.1:
      say: S [ mən=i ] | O noutbukumu=laptop+my+ACCUSATIVE | P bazarın=market+GENITIVE yaxınlığındakı=near mağazada=store+at | V təmir_etdirdim=repair+CAUSATIVE@have-done-with(-dir) .
      also: (S O P) V
      not: təmir_etdirdim > təmir_edildim @have-done-with(-dir) / təmir_etdırdım @vowel-harmony / təmir_etdirdi @verb-agrees
    having-things-done.2:
      say: S [ biz=we ] | T gələn=next həftə=week | O mətbəxin=kitchen+GENITIVE tavanını=ceiling+ACCUSATIVE | V rənglədəcəyik=paint+CAUSATIVE+FUTURE@have-done-with(rənglətmək) .
      also: (S T O) V
      not: rənglədəcəyik > rənglənəcəyik @have-done-with(rənglətmək) / rənglətdik @tense-matches-time / rənglədəcək @verb-agrees
    having-things-done.3:
      say: S [ mən=i ] | O diplomumu=diploma+my+ACCUSATIVE | P harada=where | M ingilis_dilinə=english+into | V tərcümə_etdirə=translate+CAUSATIVE@have-done-with(-dir) bilərəm=can:bilmək ?
      also: (S O P) M V / (S O) M P V
    having-things-done.4:
      say: S [ siz=you:siz+POLITE ] | T qışdan=winter+ABLATIVE əvvəl=before | O bacanızı=chimney+your+ACCUSATIVE | V təmizlətməlisiniz=clean-verb+CAUSATIVE+should@have-done-with(-t) .
      also: (S T O) V
    having-things-done.5:
      say: S xanım_Novak=ms-novak | M konfrans=conference üçün=for | O yeni=new broşürlər=brochure+PLURAL | V çap_etdirdi=print+CAUSATIVE@have-done-with(-dir) .
      also: M S O V / S O V M
      not: çap_etdirdi > çap_edildi @have-done-with(-dir) / çap_etdurdu @vowel-harmony / çap_etdirdim @verb-agrees
    making-and-letting.1:
      say: S müştəri=client | O bizi=we+ACCUSATIVE | O2 dizaynı=design+ACCUSATIVE | T2 üç=three dəfə=time-occasion | V2 dəyişdirməyə=change+INFINITIVE+DATIVE | V məcbur_etdi=CAUSATIVE@causative-with(məcbur_etmək) .
      clauses: 2=C
      also: (S O) (O2 T2) V2 V / S (O2 T2) V2 O V / S O V (O2 T2) V2 / S T2 O O2 V2 V
      not: dəyişdirməyə > dəyişdirmək / dəyişdirməyi / dəyişdirməkdən @verb-takes-case(məcbur_etmək,DATIVE)
    making-and-letting.2:
      say: S ev_sahibəm=landlady+my | R [ mənə=i+DATIVE ] | O2 velosipedimi=bicycle+my+ACCUSATIVE | P2 zirzəmidə=cellar+in | V2 saxlamağa=keep-store+INFINITIVE+DATIVE | V icazə_verir=let@permission-with(icazə_vermək) .
      clauses: 2=O
      also: (S R (O2 P2)-V2) V / S R V O2 P2 V2
      not: saxlamağa > saxlamaq / saxlamaqdan / saxlayıram @verb-takes-case(icazə_vermək,DATIVE)
    making-and-letting.3:
      say: S bu=this melodiya=melody | T həmişə=always | R mənə=i+DATIVE | O həyat_yoldaşımı=wife:həyat_yoldaşı+my+ACCUSATIVE | V xatırladır=remember+CAUSATIVE>think@causative-with(xatırlatmaq) .
      also: (S T R) O V / S R O T V / S (T O) R V
    making-and-letting.4:
      say: X [ zəhmət_olmasa=please ] , | V qoyma=let:qoymaq+not+IMPERATIVE@permission-with(qoymaq) | S2 itin=dog+your | O2 xalçanı=rug+ACCUSATIVE | V2 çeynəsin=chew+IMPERATIVE .
      clauses: 2=O
      also:
        - V (S2 O2) V2 , X / X , V O2 S2 V2
        - X , O2 V S2 V2
      not: çeynəsin > çeynəyən / çeynəmək @verb-form-after(qoyma,IMPERATIVE) / çeynəsın @vowel-harmony
    making-and-letting.5:
      say: S Sara=sara və=and Ömər=omar | T dünən=yesterday | R qızlarına=daughter+their+DATIVE | O2 tortu=cake+ACCUSATIVE | V2 bəzəməyə=decorate+INFINITIVE+DATIVE | V icazə_verdilər=let@permission-with(icazə_vermək) .
      clauses: 2=O
      also:
        - (S T) (R O2-V2) V / S R T O2 V2 V
        - Ömər və Sara dünən qızlarına tortu bəzəməyə icazə verdilər.
        - dünən Ömər və Sara qızlarına tortu bəzəməyə icazə verdilər.
        - S R O2 V2 T V / (S T) R V O2 V2
    story.1:
      say: S Ömər=omar | M məktəb=school konserti=concert üçün=for | O yeganə=only-adj kostyumunu=suit+his+ACCUSATIVE | V təmizlədir=clean-verb+CAUSATIVE .
    story.2:
      say: P2 evdən=home+from | V2 çıxmazdan=exit+CONVERB>leave | L2 əvvəl=before | R qızına=daughter+his+DATIVE | P3 qucağında=lap+his+on | O3 albalı=cherry | V3 yeməyə=eat+INFINITIVE | V icazə_verir=let+he .
      clauses: 3=O
    story.3:
      say: P pencəyində=jacket:pencək+his+on | S qırmızı=red ləkə=stain | V yaranır=arise>appear | L2 və=and | S2 Sara=sara | O2 onu=he+ACCUSATIVE | M3 hərəkətsiz=still-motionless | V3 durmağa=stand+INFINITIVE | V2 məcbur_edir=CAUSATIVE .
      clauses: 2=main 3=C2
    story.4:
      say: S o=she , | M sakitcə=calmly | P ləkənin=stain+GENITIVE üstünə=over:üstünə | O bir=INDEFINITE dağlaləsi=tulip | V sancaqlayır=pin-verb .
    story.5:
      say: P konsertdə=concert+at | S həmkarları=colleague+PLURAL+his | V deyirlər=say | L2 ki=that-clause , | S2 Ömər=omar>he | T2 heç_vaxt=never | C2 belə=such>so-degree şıq=elegant:şıq | V2 görünməyib=look-seem+not .
      clauses: 2=O
  questions:
    - Ləkə nədən yaranır? | Albalıdan. | Pomidor şorbasından. | Qırmızı boyadan.
    - Sara problemi necə həll edir? | Ləkəni gizlədir. | Pencəyi yuyur. | Başqasından kostyum alır.

cause-and-effect:
  title: Səbəb və nəticə
  patterns:
    degree-and-result:
      name: Dərəcə və onun nəticəsi
      shape:
        - S o qədər C V ki , S V
        - S elə M V ki , S V
      notes: degree-result-with(o_qədər) fixed-pair(o_qədər,ki)
    growing-together:
      name: Birlikdə dəyişən iki şey
      shape:
        - nə qədər M V+sa , bir o qədər M V
        - S V+dıqca S V
      notes: the-more-with(nə_qədər,bir_o_qədər) in-step-with(-dıqca)
  sentences:
    degree-and-result.1:
      say: S şorba=soup | C o_qədər=so-degree@degree-result-with(o_qədər) duzlu=salty | V idi=be+PAST | L2 ki=that-clause , | S2 heç_kim=nobody | O2 [ onu=it+ACCUSATIVE ] | V2 yeyə=eat bilmədi=can:bilmək+not .
      also: S C V L2 , O2 S2 V2
      not: o_qədər duzlu > duzlu o_qədər @word-before-word(o_qədər,duzlu) / ən duzlu / qədər duzlu @degree-result-with(o_qədər)
    degree-and-result.2:
      say: S duman=fog | C o_qədər=so-degree@degree-result-with(o_qədər) sıx=dense | V idi=be+PAST | L2 ki=that-clause , | S2 [ biz=we ] | O2 körpünü=bridge+ACCUSATIVE | V2 görə=see bilmirdik=can:bilmək+not .
      also:
        - S C V L2 , O2 S2 V2
        - C S V L2 , S2 O2 V2
      not: idi ki > idi üçün / idi nə @fixed-pair(o_qədər,ki) / ki idi @word-before-word(idi,ki)
    degree-and-result.3:
      say: S [ o=she ] | M elə=so-degree:elə@degree-result-with(elə) inamla=confidently | V danışırdı=speak | L2 ki=that-clause , | S2 investorlar=investor+PLURAL | O2 hər=every sözünə=word+her+DATIVE | V2 inandılar=believe .
      also: S M V L2 , O2 S2 V2
    degree-and-result.4:
      say: C elə=such:elə@degree-result-with(elə) yorucu=exhausting [ bir=INDEFINITE ] gün=day | V idi=be+PAST | L2 ki=that-clause , | T2 şam_yeməyində=dinner+at | V2 yuxuya_getdim=fall-asleep+i .
      also:
        - elə bir yorucu gün idi ki, şam yeməyində yuxuya getdim.
        - gün elə yorucu idi ki, şam yeməyində yuxuya getdim.
    degree-and-result.5:
      say: M o_qədər=so-degree@degree-result-with(o_qədər) [ çox=much>many ] | S namizəd=candidate | V var=exist idi=PAST | L2 ki=that-clause , | S2 müsahibələr=job-interview+PLURAL | T2 bütün=all həftə=week | V2 davam_etdi=last-verb .
      also:
        - M S V L2 , T2 S2 V2
        - namizəd o qədər çox idi ki, müsahibələr bütün həftə davam etdi.
      not: ki > üçün / kimi / nə @fixed-pair(o_qədər,ki)
    growing-together.1:
      say: M2@comparison-first nə_qədər=how-much@the-more-with(nə_qədər,bir_o_qədər) çox=much>more | V2 məşq_edirəmsə=practice-verb+i+CONDITIONAL , | M@comparison-first bir_o_qədər=so-degree:bir_o_qədər>more inamla=confidently | V danışıram=speak+i .
      also:
        - nə qədər məşq edirəmsə, bir o qədər inamla danışıram.
        - nə qədər məşq edirəmsə, bir o qədər çox inamla danışıram.
      not: məşq_edirəmsə > məşq_etmək / məşq_edən @form-needed(CONDITIONAL) / məşq_edirəmsa @vowel-harmony
    growing-together.2:
      say: S2 kredit=loan | C2@complement-before-verb nə_qədər=how-much@the-more-with(nə_qədər,bir_o_qədər) böyük=big | V2 olsa=be+CONDITIONAL , | S aylıq=monthly ödənişlər=payment+PLURAL [ də=also ] | C bir_o_qədər=so-degree:bir_o_qədər yüksək=high | V olar=be .
      also:
        - C2 S2 V2 , S C V
        - (S2 C2) V2 , C S V
      not: bir_o_qədər > ən / qədər / necə @the-more-with(nə_qədər,bir_o_qədər)
    growing-together.3:
      say: O2 gözlərinizi=eye+PLURAL+your | M2@manner-before-verb nə_qədər=how-much@the-more-with(nə_qədər,bir_o_qədər) [ çox=much>more ] | V2 ovuşdursanız=rub+you:siz+CONDITIONAL , | M@comparison-first bir_o_qədər=so-degree:bir_o_qədər çox=much>more | V qaşınacaq=itch+FUTURE .
      also: M2 O2 V2 , M V
    growing-together.4:
      say: O2 plastikdən=plastic+ABLATIVE | M2@manner-before-verb nə_qədər=how-much@the-more-with(nə_qədər,bir_o_qədər) az=little-amount>less | V2 istifadə_etsək=use+we+CONDITIONAL , | O ətraf_mühitə=environment+DATIVE | M bir_o_qədər=so-degree:bir_o_qədər az=little-amount>less | V zərər_vurarıq=harm-verb+we .
      also: (O2 M2) V2 , (O M) V
    growing-together.5:
      say: S2 quraqlıq=drought | V2 uzandıqca=last-verb:uzanmaq+CONVERB@in-step-with(-dıqca) | S buğda=wheat | M [ daha_da=all-the-more>more ] | V bahalaşırdı=expensive:bahalaşmaq+become .
      also: S S2 V2 M V
      not: uzandıqca > uzandıqcə @vowel-harmony / uzanmaqca / uzandıq @in-step-with(-dıqca)
    story.1:
      say: S cənab_Silvanın=mr-silva+GENITIVE pişiyi=cat | P şam_ağacında=pine-tree+in | Pb o_qədər=so-degree yuxarı=up>high-adv | V dırmaşır=climb | L2 ki=that-clause , | S2 heç_kimin=nobody+GENITIVE əli=hand | O2 ona=it+DATIVE | V2 çatmır=reach+not .
    story.2:
      say: S2 qonşular=neighbor+PLURAL | M2@manner-before-verb nə_qədər=how-much bərkdən=loudly | V2 qışqırırsa=shout+CONDITIONAL , | S pişik=cat>it | P budaq=branch boyunca=along | Pb bir_o_qədər=so-degree:bir_o_qədər uzağa=far+DATIVE | V sürünür=crawl .
    story.3:
      say: S Leo=leo | P ağaca=tree+DATIVE | V dırmaşır=climb , | L2 amma=but | M2 elə=so-degree:elə | V2 qorxur=fear-verb>scared | L3 ki=that-clause , | V3 tərpənə=move bilmir=can:bilmək+not+he .
      clauses: 2=main 3=under-2
    story.4:
      say: S pişik=cat | V əsnəyir=yawn , | P2 onun=he+GENITIVE üstündən=over:üstündən | V2 keçir=pass>step-verb | L3 və=and | M3 şam_yeməyi=dinner üçün=for | P3 aşağı=down | V3 enir=descend .
      clauses: 2=main 3=main
    story.5:
      say: S cənab_Silva=mr-silva | O nərdivan=ladder | V gətirir=bring | L2 və=and | R3 heç_bir=none>any jurnalistə=journalist+DATIVE | V3 deməyəcəyinə=tell+not+PARTICIPLE | V2 söz_verir=promise .
      clauses: 2=main 3=O2
  questions:
    - Leo niyə tərpənə bilmir? | Qorxur. | Yaralanıb. | Paltosu ilişib.
    - Axırda nərdivan kimə lazım olur? | Leoya. | Pişiyə. | Qonşunun uşağına.

in-what-order:
  title: Hadisələrin ardıcıllığı
  patterns:
    earlier-past:
      name: Daha əvvəl baş vermiş iş
      shape: S V+anda S artıq V+mışdı
      notes: earlier-past-with(-mışdı)
      forms:
        - bağlanmaq → bağlanmışdı
        - düzəltmək → düzəltmişdik
    time-limits:
      name: İşin başlama və bitmə anı
      shape:
        - S V+an kimi S V
        - S V+ana qədər S V
      notes: as-soon-as-with(-an_kimi) until-with(-ana_qədər)
  sentences:
    earlier-past.1:
      say: S2 [ mən=i ] | V2 çatanda=reach+when-link+CONVERB | S səfirlik=embassy | T [ artıq=already ] | V bağlanmışdı=close:bağlanmaq+PAST_PERFECT@earlier-past-with(-mışdı) .
      also: S2 V2 T S V / S S2 V2 T V
      not: bağlanmışdı > bağlanmişdi @vowel-harmony / bağlanmışdım @verb-agrees / bağlandımış @earlier-past-with(-mışdı)
    earlier-past.2:
      say: S Mia=mia | V anladı=realize | L2 [ ki=that-clause ] , | O2 müştərinin=client+GENITIVE sualını=question+ACCUSATIVE | V2 səhv_başa_düşüb=misunderstand+PERFECT+she@earlier-past-with(-üb) .
      clauses: 2=O
    earlier-past.3:
      say: S2 santexnik=plumber | V2 gələndə=come+when-link+CONVERB>arrive+when-link | S [ biz=we ] | O sızmanı=leak-noun+ACCUSATIVE | T [ artıq=already ] | V aradan_qaldırmışdıq=fix:aradan_qaldırmaq+PAST_PERFECT@earlier-past-with(-mışdı) .
      also:
        - S2 V2 (S O T) V / S S2 V2 (O T) V
        - S O S2 V2 T V
      not: aradan_qaldırmışdıq > aradan_qaldırmişdik @vowel-harmony / aradan_qaldırmışdı @verb-agrees / aradan_qaldırmaq @earlier-past-with(-mışdı)
    earlier-past.4:
      say: O2 biologiya=biology | V2 oxumağa=study başlamazdan=start+CONVERB | L2 əvvəl=before | T [ heç=ever ] | O mikroskopdan=microscope+ABLATIVE | V istifadə_etmişdin=use+you+PAST_PERFECT@earlier-past-with(-mişdi) ?
      also: (O2-V2-L2 T O) V / T O V O2 V2 L2
    earlier-past.5:
      say: S sərnişinlər=passenger+PLURAL | C qəzəbli=furious | V idilər=be+PAST , | L2 çünki=because | S2 əşyaları=belongings+their | V2 yoxa_çıxmışdı=disappear+PAST_PERFECT>vanish@earlier-past-with(-mışdı) .
      not: yoxa_çıxmışdı > yoxa_çıxmişdi @vowel-harmony / yoxa_çıxmışdıq @verb-agrees / yoxa_çıxmaq @earlier-past-with(-mışdı)
    time-limits.1:
      say: S2 seminar=seminar | V2 bitən=end-verb+CONVERB | L2 kimi=as-soon-as@as-soon-as-with(-ən_kimi) | R [ sənə=you+DATIVE ] | V zəng_edəcəyəm=call+i+FUTURE .
      also:
        - R (S2-V2-L2 V)
        - S2 V2 L2 V R
      not: bitən kimi > bitir kimi / bitmək kimi @as-soon-as-with(-ən_kimi) / kimi bitən @word-before-word(bitən,kimi)
    time-limits.2:
      say: O qarışığı=mixture+ACCUSATIVE | C2 hamar=smooth | V2 olana=become+CONVERB | L2 qədər=until@until-with(-ana_qədər) | M ehmalca=gently | V qarışdır=stir+IMPERATIVE .
      also: (O C2-V2-L2 M) V / O M V C2 V2 L2
      not: olana qədər > olur qədər / olmaq qədər @until-with(-ana_qədər) / qədər olana @word-before-word(olana,qədər)
    time-limits.3:
      say: S2 dirijor=conductor | V2 görünən=appear+CONVERB | L2 kimi=as-soon-as@as-soon-as-with(-ən_kimi) | S tamaşaçılar=audience | V əl_çalmağa=clap başladılar=begin .
      also:
        - S (S2-V2-L2 V)
        - dirijor görünən kimi tamaşaçılar başladılar əl çalmağa.
    time-limits.4:
      say: S [ biz=we ] | O2 ödənişi=payment+ACCUSATIVE | V2 alana=receive+CONVERB | L2 qədər=until@until-with(-ana_qədər) | O layihəyə=project+DATIVE | V başlaya=start bilmərik=can:bilmək+not .
      also: (S O2-V2-L2 O) V / S O V O2 V2 L2
      not: alana > alırıq / almaq @until-with(-ana_qədər) / alənə @vowel-harmony
    time-limits.5:
      say: S piyadalar=pedestrian+PLURAL | P2 svetoforda=traffic-light+at | S2 yaşıl=green [ işıq=light-lamp ] | V2 yanana=burn-intransitive+CONVERB>become | L2 qədər=until@until-with(-ana_qədər) | M səbirlə=patiently | V gözlədilər=wait .
      also:
        - P2 S2 V2 L2 S M V / S M P2 S2 V2 L2 V
        - S M V P2 S2 V2 L2
    story.1:
      say: S Nina=nina | T2 sübh=dawn vaxtı=time | S2 noutbuku=laptop+her | M2 birdən=suddenly | V2 xarab_olana=break-down+CONVERB | L2 qədər=until | O diplom_işi=thesis üzərində=over>on | V işlədi=work .
    story.2:
      say: T heç_vaxt=never | O ehtiyat_nüsxə=backup | V çıxarmamışdı=take-out+not+PAST_PERFECT>make+she , | L2 ona_görə_də=so | M2 göz_yaşları=tear+PLURAL içində=in | R2 Toma=tom+DATIVE | V2 zəng_etdi=call+she .
      clauses: 2=main
    story.3:
      say: S Tom=tom>he | O2 xəbəri=news+ACCUSATIVE | V2 eşidən=hear+CONVERB | L2 kimi=as-soon-as | R ona=she+DATIVE | O çap_edilmiş=print+PASSIVE bir=INDEFINITE nüsxə=copy | V gətirdi=bring .
    story.4:
      say: S Nina=nina>she | T2 bazar_günü=sunday | R2 ona=he+DATIVE | O2 qaralamanı=draft+ACCUSATIVE | V2 göndərdiyini=send+PARTICIPLE | V unutmuşdu=forget+PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: O heç_nə=nothing | V başa_düşmədim=understand+not+i , | L2 amma=but | O2 onu=it+ACCUSATIVE | R2 hər=every müştəriyə=customer+DATIVE | M2 fəxrlə=proudly | V2 göstərirəm=show+i !
      clauses: 2=main
  questions:
    - Nina nəyi unutmuşdu? | Qaralamanın Tomda olduğunu. | Parolunu. | İmtahanın tarixini.
    - Tom diplom işi ilə nə edir? | Onu müştərilərə göstərir. | Səhvlərini düzəldir. | Üstündə resept yazır.

making-a-case:
  title: Fikrini əsaslandırmaq
  patterns:
    adding-a-point:
      name: Daha güclü dəlil əlavə etmək
      shape:
        - S təkcə C deyil , həm də C+dır
        - S nəinki O V , həm də O V
      notes: not-only-with(nəinki,həm_də)
    one-or-none:
      name: İkisindən biri və ya heç biri
      shape:
        - ya … , ya da … V
        - nə … , nə də … V
      notes: either-or-with(ya) neither-nor-with(nə) single-negative(nə)
  sentences:
    adding-a-point.1:
      say: S bu=this mənzil=apartment | C təkcə=only:təkcə rahat=cozy | V deyil=not+COPULA , | L2 həm_də=also:həm_də@not-only-with(təkcə_rahat_deyil,həm_də) | C2 ucuzdur=cheap+be>affordable .
      clauses: 2=main
      not: həm_də > ya_da / nə_də / yoxsa @not-only-with(təkcə_rahat_deyil,həm_də)
    adding-a-point.2:
      say: S günəş=solar enerjisi=energy | M kömürdən=coal+than | L nəinki=not+only:nəinki@not-only-with(nəinki,həm_də) | C təmizdir=clean+be , | L2 həm_də=also:həm_də | C2 ucuzdur=cheap+be .
      clauses: 2=main
      also: S L M C , L2 C2 / S L C , L2 M C2
    adding-a-point.3:
      say: S [ siz=you:siz+POLITE ] | L nəinki=not+only:nəinki@not-only-with(nəinki,həm_də) | O problemi=problem+ACCUSATIVE | V müəyyən_etdiniz=identify , | L2 həm_də=also:həm_də | O2 həll_yolunu=solution+ACCUSATIVE | V2 tapdınız=find .
      clauses: 2=main
      also: S O L V , L2 O2 V2
      not: həm_də > ya_da / nə_də / çünki @not-only-with(nəinki,həm_də)
    adding-a-point.4:
      say: S peyvəndlər=vaccine+PLURAL | O təkcə=only:təkcə uşaqlarımızı=child+PLURAL+our deyil=not , | Ob həm_də=also:həm_də@not-only-with(təkcə_uşaqlarımızı_deyil,həm_də) bütün=whole cəmiyyəti=community:cəmiyyət+ACCUSATIVE | V qoruyur=protect .
      also: peyvəndlər təkcə uşaqlarımızı deyil, bütün cəmiyyəti qoruyur.
    adding-a-point.5:
      say: S [ o=she ] | C təkcə=only:təkcə həmkarım=colleague+my | V deyil=not+COPULA , | L2 həm_də=also:həm_də@not-only-with(təkcə_həmkarım_deyil,həm_də) | C2 ən=most yaxın=close-adj dostumdur=friend+my+be .
      clauses: 2=main
      also: S C V , C2 ~L2
      not: deyil > yoxdur @word-for-this-sense(deyil,yoxdur) / deyiləm / deyilsən @verb-agrees
    one-or-none.1:
      say: S [ biz=we ] | O konfransı=conference+ACCUSATIVE | L ya=either@either-or-with(ya) | V təxirə_sala=postpone [ bilərik=can:bilmək ] , | L2 ya_da=or | M2 onlayn=online | V2 keçirə=hold-event bilərik=can:bilmək .
      clauses: 2=main
      also:
        - S L O V , L2 M2 V2
        - biz konfransı ya onlayn keçirə bilərik, ya da təxirə sala bilərik.
        - O S L V , L2 M2 V2
        - S O V , L2 M2 V2 ~L
        - biz ya konfransı onlayn keçirə bilərik, ya da təxirə sala bilərik.
    one-or-none.2:
      say: E [ mənim=i+GENITIVE ] | M mübahisəyə=argument-quarrel+for | S nə=neither@neither-nor-with(nə) vaxtım=time+my , | Sb nə_də=nor gücüm=strength+my>energy | V var=exist>have@single-negative(nə) .
      also:
        - (E M) S V , Sb / M E S , Sb V
        - mənim mübahisəyə nə gücüm, nə də vaxtım var.
        - E S , Sb V M
      not: nə_də > ya_da / həm_də / amma @fixed-pair(nə,nə_də)
    one-or-none.3:
      say: S [ siz=you:siz+POLITE ] | O ərizənizi=application+your+ACCUSATIVE | M [ ya=either@either-or-with(ya) ] onlayn=online , ya_da=or şəxsən=in-person | V təqdim_edə=submit bilərsiniz=can:bilmək .
      also:
        - (S O M) V
        - siz ərizənizi ya şəxsən, ya da onlayn təqdim edə bilərsiniz.
      not: ya_da > nə_də / yoxsa / həm_də @fixed-pair(ya,ya_da)
    one-or-none.4:
      say: S nə=neither@neither-nor-with(nə) satıcı=seller , | Sb nə_də=nor istehsalçı=manufacturer | O şikayətimə=complaint+my+DATIVE | V cavab_verdi=answer@single-negative(nə) .
      also:
        - O S , Sb V / (O S) V , Sb
        - nə istehsalçı, nə də satıcı şikayətimə cavab verdi.
        - S O V , Sb
        - şikayətimə nə istehsalçı, nə də satıcı cavab verdi.
      not: nə_də > ya_da / həm_də / deyil @fixed-pair(nə,nə_də)
    one-or-none.5:
      say: L@linker-first ya=either@either-or-with(ya) | S bu=this termometr=thermometer | C nasazdır=faulty+be , | L2 ya_da=or | E2 [ sənin=you+GENITIVE ] | S2 yüksək=high qızdırman=fever+POSSESSIVE | V2 var=exist>have .
      clauses: 2=main
      also:
        - L E2 S2 V2 , L2 S C
        - S L C , L2 E2 S2 V2
        - S C , L2 E2 S2 V2 ~L
    story.1:
      say: P Tomun=tom+GENITIVE yeni=new desertində=dessert+in | S təkcə=only:təkcə şaftalı=peach deyil=not , | Sb həm_də=also:həm_də zeytun=olive | V var=exist>contain .
    story.2:
      say: S nə=neither Mia=mia , | Sb nə_də=nor Leo=leo | O bir=one qaşıqdan=spoonful+than artıq=more:artıq | V yeyə=eat bilir=can:bilmək .
    story.3:
      say: X açığı=frankly , | L@linker-first ya=either | O resepti=recipe+ACCUSATIVE | V dəyişdirməlisən=change+must+you , | L2 ya_da=or | O2 daha=more cəsur=brave dostlar=friend+PLURAL | V2 tapmalısan=find+must .
      clauses: 2=main
    story.4:
      say: M2 azca=slightly | V2 inciyən=resent+PARTICIPLE>offended | S Tom=tom | O bir_az=a-little>some sirkə=vinegar | V əlavə_edir=add | L3 və=and | O3 deserti=dessert+ACCUSATIVE | M3 salat=salad kimi=as | V3 süfrəyə_verir=serve .
      clauses: 2=in-S 3=main
    story.5:
      say: S dostları=friend+PLURAL+his | O hamısını=everything:hamısı+ACCUSATIVE | V yeyir=eat | L2 və=and | O2 onu=he+ACCUSATIVE | C2 dahi=genius | V2 adlandırırlar=call-name .
      clauses: 2=main
  questions:
    - Tom yeməyə nə əlavə edir? | Sirkə. | Bal. | Qaymaq.
    - Mia və Leo salat haqqında nə düşünürlər? | Çox bəyənirlər. | Həddindən artıq turşdur. | Həddindən artıq şirindir.

adding-detail:
  title: Təfərrüatlar
  patterns:
    owner-or-place:
      name: Sahibə və ya yerə görə təsvir etmək
      shape:
        - S+ı V+an S
        - V+dığımız P
      notes: whose-with(-an) where-clause-with(-dığımız) relative-before-noun
      forms: həmkarımın qızı çalır → qızı çalan həmkarım
    extra-information:
      name: Sözarası məlumat vermək
      shape:
        - C olan S O V
        - V+dığım bu S V
      notes: relative-before-noun extra-information
  sentences:
    owner-or-place.1:
      say: E [ mənim=i+GENITIVE ] | S2 qızı=daughter+POSSESSIVE>daughter+whose-link@whose-with(qızı) | O2 violonçel=cello | V2 çalan=play-music+PARTICIPLE | S [ bir=INDEFINITE ] həmkarım=colleague+POSSESSIVE | V var=exist>have .
      clauses: 2=in-S
      not: qızı > qız @possessive-ending / qızını / qızının @subject-case(NOMINATIVE)
    owner-or-place.2:
      say: S bu=this , | M2 birlikdə=together | O2 ilk=first yayımızı=summer+our+ACCUSATIVE | V2 keçirdiyimiz=spend-time+we+PARTICIPLE@where-clause-with(keçirdiyimiz) | C bağ_evidir=cottage+be .
      clauses: 2=in-C
      also: S , O2 M2 V2 C / (O2 M2) V2 C S
      not: keçirdiyimiz > keçirdik / keçirmək / harada keçirdik @where-clause-with(keçirdiyimiz)
    owner-or-place.3:
      say: S2 reysləri=flight+PLURAL+POSSESSIVE>flight+whose-link@whose-with(reysləri) | V2 ləğv_edilən=cancel+PASSIVE+PARTICIPLE | S sərnişinlər=passenger+PLURAL | O kompensasiya=compensation | V alacaqlar=receive+FUTURE .
      clauses: 2=in-S
      not: ləğv_edilən sərnişinlər > ləğv_edilmək sərnişinlər @relative-by-verb-form(ləğv_edilən) / ləğv_edilənlər sərnişinlər @word-never-changes(ləğv_edilən) / sərnişinlər ləğv_edilən @relative-before-noun
    owner-or-place.4:
      say: S [ siz=you:siz+POLITE ] | O2 moped=scooter | V2 kirayələyə=rent-verb biləcəyim=can:bilmək+i+PARTICIPLE@where-clause-with(kirayələyə_biləcəyim) | O [ bir=INDEFINITE ] yer=place | V tanıyırsınız=know-person>know ?
      clauses: 2=in-O
      also: O2 V2 O V S
    owner-or-place.5:
      say: S Leo=leo | S2 ilk=first romanı=novel+POSSESSIVE>novel+whose-link@whose-with(romanı) | C2 bestseller=bestseller | V2 olan=become+PARTICIPLE | O [ bir=INDEFINITE ] müəllifdən=author+ABLATIVE | V müsahibə_götürdü=interview-verb .
      clauses: 2=in-O
      also: S2 C2 V2 O S V
    extra-information.1:
      say: C2 təqaüdçü=retired mühəndis=engineer | V2 olan=be+PARTICIPLE@extra-information | S qonşum=neighbor+my | O teleskopumu=telescope+my+ACCUSATIVE | V təmir_etdi=repair .
      clauses: 2=in-S
      also:
        - O C2 V2 S V / C2 S O V ~V2
        - mühəndis olan təqaüdçü qonşum teleskopumu təmir etdi.
      not: olan qonşum > qonşum olan @relative-before-noun / olur qonşum / olmaq qonşum @relative-by-verb-form(olan)
    extra-information.2:
      say: T2 onilliklər=decade+PLURAL boyu=throughout | C2 boş=empty | V2 qalan=remain+PARTICIPLE>be@extra-information | S köhnə=old dəyirman=mill | T indi=now | C muzeydir=museum+be .
      clauses: 2=in-S
      also: T T2 C2 V2 S C
      not: qalan > qalmaq / qalanda @relative-by-verb-form(qalan) / qalən @vowel-harmony
    extra-information.3:
      say: T2 nadir_hallarda=rarely>seldom | O2 kimisə=someone+ACCUSATIVE>anyone | V2 tərifləyən=praise+PARTICIPLE@extra-information | S xanım_Novak=ms-novak | O eskizimi=sketch+my+ACCUSATIVE | C şah_əsər=masterpiece | V adlandırdı=call-name .
      clauses: 2=in-S
      also: ((O2 T2)-V2-S O) C V
    extra-information.4:
      say: P2 Hindistandan=india+from | V2 aldığım=buy+i+PARTICIPLE@extra-information | S bu=this parça=fabric | M əllə=hand+by | V boyanıb=dye+PASSIVE .
      clauses: 2=in-S
      also: bu Hindistandan aldığım parça əllə boyanıb.
      not: aldığım > almaq / alan @relative-by-verb-form(aldığım) / aldiyim @vowel-harmony
    extra-information.5:
      say: S Leo=leo | T2 vaxtilə=once-formerly | O2 jurnalistika=journalism | V2 oxuduğu=study+he+PARTICIPLE@extra-information | P Qahirəyə=cairo+to | T tez-tez=often | V qayıdır=return .
      clauses: 2=in-P
      also:
        - S T T2 O2 V2 P V / T2 O2 V2 P S T V
        - T S T2 O2 V2 P V
    story.1:
      say: O2 köhnə=old kitabları=book+PLURAL+ACCUSATIVE | V2 çox=much sevən=love+PARTICIPLE>adore | S Mia=mia | P bazarda=market+at | Pb onlardan=they+ABLATIVE birinin=one+GENITIVE içində=in | O şəkil=photo | V tapır=find .
      clauses: 2=in-S
    story.2:
      say: P şəkildə=photo+in>it+show | S2 cənab_Silvanın=mr-silva+GENITIVE | V2 yaşadığı=live+PARTICIPLE | Pb evin=house+GENITIVE artırmasında=porch+on | S gənc=young bir=INDEFINITE qadın=woman | V durub=stand .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | O şəkli=photo+ACCUSATIVE | R cənab_Silvaya=mr-silva+DATIVE | V gətirir=bring , | S2 o=he da=also | M2 sükutla=silence+with | O2 şəkli=photo+ACCUSATIVE>it | V2 seyr_edir=gaze .
      clauses: 2=main
    story.4:
      say: S bu=this , | O2 sevimli=favorite kitabını=book+ACCUSATIVE>book+whose-link | T2 qırx=forty il=year əvvəl=ago | R2 kiməsə=someone+DATIVE | V2 oxumağa=read>lend verdiyim=give+i+PARTICIPLE>lend+i | C həyat_yoldaşımdır=wife:həyat_yoldaşı+my+be .
      clauses: 2=in-C
    story.5:
      say: T ertəsi=next:ertəsi səhər=morning | S o=he | O həmin=that:həmin kitabı=book+ACCUSATIVE | M Mianın=mia+GENITIVE qeydi=note ilə=with birlikdə=together | P artırmasında=porch+his+on | V tapır=find .
  questions:
    - Kitaba nə olmuşdu? | Cənab Silva onu kiməsə vermişdi. | Həyat yoldaşı onu satmışdı. | Onu oğru aparmışdı.
    - Cənab Silva ertəsi səhər nə tapır? | Həyat yoldaşının sevimli kitabını. | Başqa bir şəkil. | Köhnə bir məktub.

decisions:
  title: Qərarlar
  patterns:
    action-left-out:
      name: Bir işi əvəz etmək və ya görməmək
      shape:
        - O V+maq əvəzinə O V
        - O V+madan O V
      notes: instead-with(əvəzinə) without-doing-with(-madan)
    preferring-an-action:
      name: Bir işi digərindən üstün tutmaq
      shape: S V+maqdansa , V+mağı üstün tutur
      notes: preference-with(üstün_tutmaq) than-with(-maqdansa)
  sentences:
    action-left-out.1:
      say: S [ mən=i ] | O2 yeni=new noutbuk=laptop | V2 almaq=buy+INFINITIVE | L2 əvəzinə=instead-of@instead-with(əvəzinə) | O köhnəsini=old+ACCUSATIVE | V təmir_etdim=repair .
      also: O2 V2 L2 S O V / S O V O2 V2 L2
      not: almaq əvəzinə > əvəzinə almaq @word-before-word(almaq,əvəzinə) / almadan əvəzinə / almağa əvəzinə @verb-form-before(əvəzinə,INFINITIVE)
    action-left-out.2:
      say: S [ o=he ] , | M2 vəkillə=lawyer+with | V2 məsləhətləşmədən=consult+without+CONVERB@without-doing-with(-mədən) | O kirayə_müqaviləsini=lease+ACCUSATIVE | V imzaladı=sign .
      also: S , O M2 V2 V / M2 V2 S , O V / O S , M2 V2 V / S , O V M2 V2
      not: məsləhətləşmədən > məsləhətləşməksiz / məsləhətləşməmək @without-doing-with(-mədən) / məsləhətləşmadan @vowel-harmony
    action-left-out.3:
      say: S [ biz=we ] | O2 bir-birimizi=each-other+ACCUSATIVE | V2 günahlandırmaq=blame+INFINITIVE | L2 əvəzinə=instead-of@instead-with(əvəzinə) | V əməkdaşlıq_etməliyik=cooperate+should .
      also:
        - O2 V2 L2 S V
        - S V O2 V2 L2
    action-left-out.4:
      say: S [ sən=you ] | O bu=this filmi=movie+ACCUSATIVE | O2 altyazıları=subtitle+PLURAL+ACCUSATIVE | V2 oxumadan=read+without+CONVERB@without-doing-with(-madan) | V başa_düşə=understand bilirsən=can:bilmək ?
      also: (S O O2-V2) V / S O V O2 V2
      not: oxumadan > oxumaqsız / oxumamaq @without-doing-with(-madan) / oxumədən @vowel-harmony
    action-left-out.5:
      say: S [ onlar=they ] | O pianolarını=piano+their+ACCUSATIVE | V2 satmaq=sell+INFINITIVE | L2 əvəzinə=instead-of@instead-with(əvəzinə) | R məktəbə=school+DATIVE | V bağışladılar=donate .
      also: (S O V2-L2) R V
    preferring-an-action.1:
      say: S [ mən=i ] | O2 dolu=full>crowded avtobusa=bus+DATIVE | V2 minməkdənsə=take-transport+than+INFINITIVE@than-with(-məkdənsə) , | V3 piyada_getməyi=walk+INFINITIVE+ACCUSATIVE | V üstün_tuturam=prefer@preference-with(üstün_tutmaq) .
      clauses: 3=O
      also:
        - O2 V2 , S V3 V
        - S V3 V , O2 V2 / S V3 O2 V2 V
      not: piyada_getməyi > piyada_getməyə / piyada_gedirəm / piyada_getməkdə @verb-takes-case(üstün_tutmaq,ACCUSATIVE)
    preferring-an-action.2:
      say: O2 soğan=onion | V2 doğramağı=chop+INFINITIVE+ACCUSATIVE | V üstün_tutursan=prefer+you@preference-with(üstün_tutmaq) , | L3 yoxsa=or:yoxsa | O3 kartof=potato | V3 soymağı=peel+INFINITIVE+ACCUSATIVE ?
      clauses: 2=O 3=beside-2
      also: O2 V2 , L3 O3 V3 V / O3 V3 V , L3 O2 V2 / O3 V3 , L3 O2 V2 V
    preferring-an-action.3:
      say: S bir_çox=many:bir_çox işçi=employee | P2 evdə=home+at | V2 işləməyi=work+INFINITIVE+ACCUSATIVE | T3 hər=every gün=day | V3 işə_gedib-gəlməkdən=commute+than+INFINITIVE@than-with(-dən) | V üstün_tutur=prefer@preference-with(üstün_tutmaq) .
      clauses: 2=O
      also:
        - S T3 V3 P2 V2 V / P2 V2 S T3 V3 V
        - T3 V3 S P2 V2 V
    preferring-an-action.4:
      say: S [ biz=we ] | O2 müştərilərimizi=client+PLURAL+our | V2 aldatmaqdansa=deceive+than+INFINITIVE@than-with(-maqdansa) , | O3 pul=money | V3 itirməyi=lose+INFINITIVE+ACCUSATIVE | V üstün_tuturuq=prefer .
      clauses: 3=O
      also:
        - O2 V2 , S O3 V3 V
        - S O3 V3 V , O2 V2 / S O3 V3 O2 V2 V
      not: aldatmaqdansa > aldatmaq / aldatmaqda @than-with(-maqdansa) / aldatməkdənsə @vowel-harmony
    preferring-an-action.5:
      say: S Sara=sara | O2 problemlərdən=problem+PLURAL+ABLATIVE | V2 şikayət_etməkdənsə=complain+than+INFINITIVE@than-with(-məkdənsə) , | O3 [ onları=they+ACCUSATIVE ] | V3 həll_etməyi=solve+INFINITIVE+ACCUSATIVE | V üstün_tutur=prefer .
      clauses: 3=O
      also: O2 V2 , S O3 V3 V
      not: həll_etməyi > həll_etməyə / həll_edir / həll_etməkdə @verb-takes-case(üstün_tutmaq,ACCUSATIVE)
    story.1:
      say: S Kanadadakı=canada+in nüfuzlu=prestigious bir=INDEFINITE xəstəxana=hospital | R Saraya=sara+DATIVE | O yüksək_maaşlı=well-paid direktor=director vəzifəsi=job:vəzifə | V təklif_edir=offer .
    story.2:
      say: S o=she | O2 bunu=this+ACCUSATIVE | V2 qeyd_etmək=celebrate+INFINITIVE | L2 əvəzinə=instead-of | O3 bir=one söz=word | V3 demədən=say+without+CONVERB | O terrası=terrace+ACCUSATIVE | V süpürür=sweep .
    story.3:
      say: X açığı=frankly , | T2 bütün=all günü=day | P2 iclaslarda=meeting+PLURAL+in | V2 oturmaqdansa=sit+than+INFINITIVE , | O3 xəstələri=patient+PLURAL+ACCUSATIVE | V3 müalicə_etməyi=treat-medically+INFINITIVE | V üstün_tuturam=prefer+i .
      clauses: 3=O
    story.4:
      say: L onda=then:onda | S2 sənin=you+GENITIVE | C2 xoşbəxt=happy | V2 olduğun=be+PARTICIPLE | P şəhərdə=town+in | V qalaq=stay+we .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V rahatlanır=relieved:rahatlanmaq , | S2 Ömər=omar | L2 isə=whereas>and | V2 boynuna_alır=confess | L3 ki=that-clause , | O3 pasportlarını=passport+PLURAL+their | X3 onsuz_da=anyway | V3 itirib=lose+he .
      clauses: 2=main 3=O2
  questions:
    - Sara bu işi niyə istəmir? | Xəstələri müalicə etməyi üstün tutur. | Maaş azdır. | Kanada çox soyuqdur.
    - Ömər nəyi boynuna alır? | Pasportları itirdiyini. | Biletləri aldığını. | Uçmaqdan qorxduğunu.

in-a-meeting:
  title: İclasda
  patterns:
    said-or-believed:
      name: Deyilənlər və güman edilənlər
      shape:
        - deyilənə görə , S V
        - V+ilir ki , S V
        - S+ın V+acağı gözlənilir
      notes: hearsay-with(deyilənə_görə) passive-with(-il) subject-as-owner
    recommending-and-insisting:
      name: Tövsiyə və təkid etmək
      shape:
        - S V ki , S O V+a
        - S V ki , S O V+sın
      notes: subjunctive-for-unreal demand-takes-form(IMPERATIVE)
      forms:
        - siz → çıxarasınız
        - biz → təxirə salaq
        - o → qaldırsın
  sentences:
    said-or-believed.1:
      say: X@comment-first deyilənə=say+PASSIVE görə=judging-by:görə@hearsay-with(deyilənə_görə) , | S yeni=new direktor=director | C çox=very tələbkardır=demanding+be .
      also: S , X , C / S C , X
      not: deyilənə görə > deyilən görə / deyiləndən görə @postposition-takes-case(görə,DATIVE) / görə deyilənə @fixed-expression(deyilənə_görə)
    said-or-believed.2:
      say: T2 gələn=next il=year | S2 mənfəətimizin=profit+our+GENITIVE | M2 əhəmiyyətli_dərəcədə=significantly | V2 artacağı=rise:artmaq+FUTURE+PARTICIPLE@subject-as-owner | V gözlənilir=expect+PASSIVE@hearsay-with(gözlənilir) .
      clauses: 2=S
      also: S2 T2 M2 V2 V
      not: artacağı > artacaq / artacağımız @subject-as-owner / artacağını @subject-case(NOMINATIVE)
    said-or-believed.3:
      say: V güman_edilir=believe:güman_etmək+PASSIVE@hearsay-with(güman_edilir) | L2 ki=that-clause , | O2 yanğına=fire-blaze+DATIVE | S2 nasaz=faulty kabel=cable | V2 səbəb_olub=cause .
      clauses: 2=S
      also: V L2 , S2 O2 V2
      not: güman_edilir > güman_etmək / güman_edilən / güman_edilirəm @hearsay-with(güman_edilir)
    said-or-believed.4:
      say: V bildirilir=report-verb+PASSIVE@hearsay-with(bildirilir) | L2 ki=that-clause , | S2 iki=two korporasiya=corporation | O2 birləşməyi=merger:birləşmək+ACCUSATIVE | V2 planlaşdırır=plan-verb .
      clauses: 2=S
    said-or-believed.5:
      say: S2 layihənin=project+GENITIVE | T2 on=ten>decade il=year>decade | V2 çəkəcəyi=take-time+FUTURE+PARTICIPLE@subject-as-owner | V təxmin_edilir=estimate+PASSIVE@hearsay-with(təxmin_edilir) .
      clauses: 2=S
    recommending-and-insisting.1:
      say: S [ mən=i ] | V tövsiyə_edirəm=recommend | L2 [ ki=that-clause ] , | O2 məlumatlarınızın=data+your+GENITIVE ehtiyat_nüsxəsini=backup+ACCUSATIVE | V2 çıxarasınız=take-out+OPTATIVE>make+you@demand-takes-form(OPTATIVE) .
      clauses: 2=O
    recommending-and-insisting.2:
      say: S xanım_Novak=ms-novak | V təkid_edir=insist | L2 [ ki=that-clause ] , | S2 hər=every işçi=employee | T2 vaxtında=on-time>punctual | V2 gəlsin=come+IMPERATIVE@demand-takes-form(IMPERATIVE) .
      clauses: 2=O
      not: gəlsin > gəlmək / gələn @demand-takes-form(IMPERATIVE) / gəlsın @vowel-harmony
    recommending-and-insisting.3:
      say: S [ mən=i ] | V təklif_edirəm=suggest | L2 [ ki=that-clause ] , | O2 reklam=advertising kampaniyasını=campaign+ACCUSATIVE | T2 yaza=spring+DATIVE qədər=until | V2 təxirə_salaq=postpone+we+IMPERATIVE@demand-takes-form(IMPERATIVE) .
      clauses: 2=O
      also: S V L2 , T2 O2 V2
      not: təxirə_salaq > təxirə_saldıq / təxirə_salırıq / təxirə_salan @demand-takes-form(IMPERATIVE)
    recommending-and-insisting.4:
      say: S fəhlələr=worker+PLURAL | V tələb_etdilər=demand | L2 [ ki=that-clause ] , | S2 şirkət=company | O2 [ onların=their ] əməkhaqqını=wage+ACCUSATIVE | V2 qaldırsın=raise+IMPERATIVE@demand-takes-form(IMPERATIVE) .
      clauses: 2=O
      also: S V L2 , O2 S2 V2
      not: qaldırsın > qaldırır / qaldırdı / qaldırmaq @demand-takes-form(IMPERATIVE)
    recommending-and-insisting.5:
      say: S [ siz=you:siz+POLITE ] | V tövsiyə_edirsiniz=recommend | L2 [ ki=that-clause ] , | S2 [ mən=i ] | O2 başqa=other təchizatçı=supplier | V2 axtarım=look-for+IMPERATIVE@demand-takes-form(IMPERATIVE) ?
      clauses: 2=O
    story.1:
      say: X@comment-first deyilənə=say+PASSIVE görə=judging-by:görə , | C2 varlı=wealthy bankir=banker | V2 olan=be+PARTICIPLE | S yeni=new müştəri=client | O gözləməyə=wait+DATIVE | V nifrət_edir=hate .
      clauses: 2=in-S
    story.2:
      say: V təkid_edirəm=insist+i | L2 ki=that-clause , | T2 sabah=tomorrow | T2b düz=precisely:düz saat=oclock doqquzda=nine+at | P2 burada=here | V2 olasınız=be+you:siz .
      clauses: 2=O
    story.3:
      say: S Mia=mia | T iyirmi=twenty dəqiqə=minute gec=late-adv | V gəlir=come>arrive | L2 və=and | M2 həyəcanla=nervously | P2 boş=empty iclas_otağına=conference-room+DATIVE | V2 girir=enter .
      clauses: 2=main
    story.4:
      say: O müştərini=client+ACCUSATIVE | M mənə=i+DATIVE görə=because-of | V itirdik=lose+we ?
    story.5:
      say: S2 onun=he+GENITIVE | T2 saat=oclock onda=ten+at | V2 gələcəyi=come+PARTICIPLE | V gözlənilir=expect+PASSIVE , | L3 amma=but | O4 sizi=you:siz+ACCUSATIVE | M4 yaxşı=well | V4 tanıdığım=know-person+i>know+i | L4 üçün=for>because | O3 doqquz=nine | V3 dedim=say+i .
      clauses: 2=S 3=main 4=under-3
  questions:
    - Mia nə qədər gecikir? | İyirmi dəqiqə. | Beş dəqiqə. | Bir saat.
    - Müştəri niyə orada deyil? | Görüş daha gec başlayır. | O artıq gedib. | O, qatara gecikib.

two-sides:
  title: İki tərəf
  patterns:
    contrasting-facts:
      name: İki faktı qarşılaşdırmaq
      shape: S V , S isə V
      notes: whereas-with(isə) linker-after-subject
    despite-obstacles:
      name: Maneəyə baxmayaraq
      shape:
        - M+a baxmayaraq , S V
        - S V+sa belə , S V
      notes: despite-with(baxmayaraq) postposition-takes-case(baxmayaraq,DATIVE) even-if-with(-sa_belə)
  sentences:
    contrasting-facts.1:
      say: S Ömər=omar | C optimistdir=optimist+be , | S2 arvadı=wife+his | L2 isə=whereas@whereas-with(isə) | C2 pessimistdir=pessimist+be .
      clauses: 2=main
      also:
        - S2 C2 , S L2 C
        - S C , S2 C2 ~L2
      not: arvadı isə > isə arvadı @word-after-noun(isə) / arvadı ısa @word-never-changes(isə) / arvadını isə @subject-case(NOMINATIVE)
    contrasting-facts.2:
      say: S [ mən=i ] | O müasir=modern>contemporary memarlığı=architecture+ACCUSATIVE | V xoşlayıram=like , | S2 [ böyük=big>older-brother ] qardaşım=older-brother+my | L2 isə=whereas@whereas-with(isə) | O2 orta_əsr=medieval:orta_əsr qalalarını=castle+PLURAL+ACCUSATIVE | V2 üstün_tutur=prefer .
      clauses: 2=main
      also:
        - S2 O2 V2 , S L2 O V
        - S O V , S2 O2 V2 ~L2
    contrasting-facts.3:
      say: S şəhər=urban əhalisi=population | V artır=grow:artmaq , | S2 kənd=rural əhalisi=population | L2 isə=whereas@whereas-with(isə) | V2 azalır=diminish>shrink .
      clauses: 2=main
      also:
        - S2 V2 , S L2 V
        - S V , S2 V2 ~L2
    contrasting-facts.4:
      say: E [ sənin=you+GENITIVE ] | S sabit=fixed maaşın=salary+POSSESSIVE | V var=exist>have , | S2 mənim=my gəlirim=income+POSSESSIVE | L2 isə=whereas@whereas-with(isə) | T2 hər=every ay=month | V2 dəyişir=change-intransitive .
      clauses: 2=main
      also:
        - S2 T2 V2 , E L2 S V
        - sənin sabit maaşın var, mənim isə gəlirim hər ay dəyişir.
        - sənin sabit maaşın var, mənim isə hər ay gəlirim dəyişir.
      not: mənim gəlirim isə > isə mənim gəlirim @word-after-noun(isə) / mənim gəlirim isəm @word-never-changes(isə) / mənim gəliri isə @possessive-ending
    contrasting-facts.5:
      say: S bayquşlar=owl+PLURAL | T adətən=usually | Tb gecə=night | V ov_edir=hunt , | S2 qartallar=eagle+PLURAL | L2 isə=whereas@whereas-with(isə) | T2 gündüz=daytime | V2 [ ov_edir=hunt ] .
      clauses: 2=main
      also:
        - T S Tb V , S2 L2 T2 V2 / (S T) Tb , S2 L2 T2 V / S2 T2 V , S L2 T Tb V2
        - S2 T T2 V , S L2 Tb V2
      not: qartallar isə > isə qartallar @word-after-noun(isə) / qartallar isələr @word-never-changes(isə) / qartalların isə @subject-case(NOMINATIVE)
    despite-obstacles.1:
      say: S [ o=she ] , | M güclü=heavy-intense yağışa=rain+DATIVE baxmayaraq=despite@despite-with(baxmayaraq) , | O ilk=first marafonunu=marathon+her+ACCUSATIVE | V bitirdi=finish .
      also: M , S , O V / S , O , M , V / S , O V , M
      not: yağışa > yağış / yağışdan / yağışı @postposition-takes-case(baxmayaraq,DATIVE)
    despite-obstacles.2:
      say: O2 romanımı=novel+my+ACCUSATIVE | S2 heç_kim=nobody | V2 dərc_etməsə=publish+not+CONDITIONAL belə=even-if:belə@even-if-with(-sə_belə) , | S [ mən=i ] | V yazmağa=write davam_edəcəyəm=continue .
      also: S2 O2 V2 , S V / S V , (O2 S2) V2 / S , (O2 S2) V2 , V
      not: dərc_etməsə belə > dərc_etsə belə @negative-concord(heç_kim) / dərc_etməmək belə / dərc_etməyən belə @even-if-with(-sə_belə)
    despite-obstacles.3:
      say: S [ o=he ] , | M az=modest-small pensiyasına=pension+his+DATIVE baxmayaraq=despite@despite-with(baxmayaraq) , | T həmişə=always | R qonşularına=neighbor+PLURAL+his+DATIVE | Mb səxavətlə=generously | V kömək_edir=help .
      also: (M , S , / S , M ,) (T R Mb) V / S , (T R) Mb V , M
    despite-obstacles.4:
      say: C2 cəfəng=absurd | V2 görünsə=seem+CONDITIONAL belə=even-if:belə@even-if-with(-sə_belə) , | S [ siz=you-plural ] | O qaydalara=rule+PLURAL+DATIVE | V tabe_olmalısınız=obey+must .
      also:
        - S O , C2 V2 , V / S O V , C2 V2 / S , C2 V2 , O V
        - C2 V2 , O S V
    despite-obstacles.5:
      say: M bir_neçə=several uğursuzluğa=setback+DATIVE baxmayaraq=despite@despite-with(baxmayaraq) , | S [ biz=we ] | Mb nəticə=outcome barədə=about:barədə | T hələ_də=still | C nikbinik=optimistic+be .
      also:
        - M , (S Mb T) C / S , M , (Mb T) C
        - S (Mb T) C , M
      not: uğursuzluğa > uğursuzluq / uğursuzluqdan / uğursuzluğu @postposition-takes-case(baxmayaraq,DATIVE)
    story.1:
      say: S Nina=nina | O ulduzlara=star+PLURAL+DATIVE | V baxmaq=watch istəyir=want , | S2 Leo=leo | L2 isə=whereas | P2 buxarının=fireplace+GENITIVE yanında=next-to | V2 qalmaq=stay istəyir=want .
      clauses: 2=main
    story.2:
      say: M2 tək=alone | V2 getməli=go+must olsam=be+CONDITIONAL+i belə=even-if:belə , | P təpəyə=hill+DATIVE | V qalxacağam=rise+i>go+up .
    story.3:
      say: M buz_kimi=icy küləyə=wind+DATIVE baxmayaraq=despite , | S Leo=leo | O onun=her teleskopunu=telescope+ACCUSATIVE | V daşıyır=carry | L2 və=and | T2 elə_hey=constantly:elə_hey | V2 deyinir=grumble .
      clauses: 2=main
    story.4:
      say: P təpənin=hill+GENITIVE başında=head+at>top | M teleskopdan=telescope+through | V baxır=look+he | L2 və=and | M2 heyrətdən=amazement+ABLATIVE | V2 içini_çəkir=gasp .
      clauses: 2=main
    story.5:
      say: T iki=two saat=hour sonra=later | S Nina=nina | P evə=home+to | V getməyə=go can_atır=want:can_atmaq+desperately , | S2 Leo=leo | L2 isə=whereas | V2 getməkdən=leave imtina_edir=refuse .
      clauses: 2=main
  questions:
    - Leo təpəyə qalxarkən nə edir? | Teleskopu daşıyır. | Mahnı oxuyur. | Şəkil çəkir.
    - Axırda kim evə getmək istəyir? | Nina. | Leo. | Hər ikisi.
