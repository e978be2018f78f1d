emphasis:
  title: Taʼkid
  patterns:
    singling-out:
      name: Shaxs yoki narsani ajratib koʻrsatish
      shape:
        - O aynan S V
        - S aynan P V
      notes: single-out-with(aynan) focus-before-verb
    leading-up:
      name: Asosiy fikrga olib kelish
      shape: … V+adigan narsa — C
      notes: lead-up-with(narsa) relative-before-noun no-verb-be
      forms: qoyil qolmoq → qoyil qoladigan narsa
  sentences:
    singling-out.1:
      say: P eski=old koʻprik=bridge yaqinida=near | O qazilma_qoldiqni=fossil | S@focus-before-verb aynan=precisely+FOCUS@single-out-with(aynan) Nina=nina | V topgan=find+PAST .
      also:
        - (P O S) V
        - eski koʻprik yaqinida qazilma qoldiqni Nina topgan.
        - qazilma qoldiqni eski koʻprik yaqinida Nina topgan.
      not: aynan Nina > aynan Ninani / aynan Ninaning @subject-case(NOMINATIVE) / aynan Nina kim @word-not-needed(kim)
    singling-out.2:
      say: O bu=this dizaynni=design>design+it | S aynan=precisely+FOCUS@single-out-with(aynan) [ uning=its ] soddaligi=simplicity | C shunchalik=so-degree chiroyli=beautiful | V qiladi=make .
      also: S O C V
    singling-out.3:
      say: O2 studiyani=studio | V2 yopmoqchi=close+want boʻlganimda=when-link+i | O meni=i+ACCUSATIVE | S@focus-before-verb aynan=precisely+FOCUS@single-out-with(aynan) siz=you | V xotirjam_qilgansiz=reassure+PAST .
      also:
        - (O2-V2 O S) V
        - studiyani yopmoqchi boʻlganimda meni siz xotirjam qilgansiz.
        - meni studiyani yopmoqchi boʻlganimda siz xotirjam qilgansiz.
        - studiyani yopmoqchi boʻlganimda aynan siz xotirjam qilgansiz.
      not: xotirjam_qilgansiz > xotirjam_qilgan / xotirjam_qilganman / xotirjam_qilgansan @verb-agrees
    singling-out.4:
      say: S [ biz=we ] | M yirik=large loyihada=project+in | T birinchi_marta=first-time | P@focus-before-verb aynan=precisely+FOCUS@single-out-with(aynan) Tokioda=tokyo+in | V hamkorlik_qilganmiz=collaborate+PAST .
      also:
        - S (M T P) V / P S (M T) V / (M T) S P V
        - biz yirik loyihada birinchi marta Tokioda hamkorlik qilganmiz.
        - biz birinchi marta yirik loyihada Tokioda hamkorlik qilganmiz.
        - M S T P V / T S M P V
    singling-out.5:
      say: O hamkasblarini=colleague+PLURAL+his | S [ uning=his ] tanqidi=criticism emas=not , | Sb@focus-before-verb [ aynan=precisely+FOCUS@single-out-with(aynan) ] kinoyasi=sarcasm+his | V ranjitadi=offend .
      also:
        - S , Sb O V / O Sb V , S
        - uning hamkasblarini tanqidi emas, aynan kinoyasi ranjitadi.
        - hamkasblarini tanqidi emas, aynan uning kinoyasi ranjitadi.
      not: tanqidi emas > emas tanqidi @negation-after-denied / tanqidi yoʻq @word-for-this-sense(emas,yoʻq) / tanqid emas @possessive-ending
    leading-up.1:
      say: E2 menga=i+DATIVE | V2@relative-before-noun kerak=need [ boʻlgan=RELATIVE ] | S narsa=thing@lead-up-with(narsa) — | C ventilyatsiyasi=ventilation yaxshi=good , keng=spacious xona=room .
      clauses: 2=in-S
      also:
        - C — E2 V2 S
        - menga kerak boʻlgan narsa — keng, ventilyatsiyasi yaxshi xona.
      not: narsa > narsani / narsaning @subject-case(NOMINATIVE) / nima @word-for-this-sense(narsa,nima)
    leading-up.2:
      say: P2 Ninada=nina+in | S2 biz=we | M2 eng=most koʻp=much | V2@relative-before-noun qoyil_qoladigan=admire+RELATIVE | S narsa=thing@lead-up-with(narsa) — | C [ uning=her ] qiyin=difficult davrlardagi=times-period+in matonati=resilience .
      clauses: 2=in-S
      also:
        - S2 P2 M2 V2 S — C
        - Ninada biz eng koʻp qoyil qoladigan narsa — qiyin davrlardagi uning matonati.
    leading-up.3:
      say: O2 tadqiqotchilarni=researcher+PLURAL | V2@relative-before-noun xavotirga_solayotgan=worry-someone+RELATIVE | S narsa=thing@lead-up-with(narsa) — | C daryolarimizdagi=river+our+in biologik_xilma-xillikning=biodiversity yoʻqolishi=loss:yoʻqolish .
      clauses: 2=in-S
      also: C — O2 V2 S
      not: xavotirga_solayotgan > xavotirga_solyapti / xavotirga_solmoq / xavotirga_solib @relative-by-verb-form(-yotgan)
    leading-up.4:
      say: T2 zerikarli=tedious majlisdan=meeting keyin=after | S2 men=i | V2@relative-before-noun xohlaydigan=want+RELATIVE | S yagona=only-adj>all narsa=thing@lead-up-with(yagona_narsa) — | C tetiklantiruvchi=refreshing sayr=walk-noun .
      clauses: 2=in-S
      also:
        - S2 T2 V2 S — C
        - C — (T2 S2) V2 S
    leading-up.5:
      say: S2 [ siz=you ] | T2 [ eng=most ] avval=first-adv | V2@relative-before-noun qilishingiz=do kerak=should boʻlgan=RELATIVE | S ish=work-noun>thing@lead-up-with(ish) — | O3 oshxonadagi=kitchen+in har_bir=every maishiy_jihozni=appliance | V3 tokdan_uzish=unplug+VERBAL_NOUN .
      clauses: 2=in-S 3=C
      also: T2 S2 V2 S — O3 V3
      not: tokdan_uzish > tokdan_uzib / tokdan_uzgan / tokdan_uza @form-needed(VERBAL_NOUN)
    story.1:
      say: S janob_Silva=mr-silva | T har=every kuni=day ertalab=morning | P2 bogʻidan=garden+his+from | S2 yana=again>other bir=one koʻchat=seedling | V2 gʻoyib_boʻlganini=disappear+that-clause | V koʻrardi=see+HABITUAL>discover .
      clauses: 2=O
    story.2:
      say: C aminmanki=certain+i+that-clause , | O2 sabzavotlarimni=vegetable+PLURAL+my | S2@focus-before-verb aynan=precisely+FOCUS sizning=your itingiz=dog | V2 nobud_qilyapti=destroy:nobud_qilmoq .
      clauses: 2=O
    story.3:
      say: S Tom=tom | O2 salqin=chilly tunni=night | M2 u=he bilan=with birga=together | O3 bogʻni=garden | V3 poylab=watch:poylamoq+CONVERB | V2 oʻtkazishga=spend-time | M istar-istamas=reluctantly | V rozi_boʻldi=agree-consent+PAST .
      clauses: 2=O 3=under-2
    story.4:
      say: T2 yarim_tunda=midnight+at | S2 ular=they | V2@relative-before-noun koʻrgan=see+RELATIVE | S narsa=thing | P3 salat_barglari=lettuce tomon=toward | V3@relative-before-noun saf_tortib_kelayotgan=march-verb+RELATIVE | C shilliqqurtlar=snail+PLURAL qoʻshini=army | V edi=be+PAST .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T ertasi=next:ertasi kuni=day | R itdan=dog+from | S rasmiy=formal uzr=apology | V soʻraldi=ask-for+PASSIVE>receive | L2 va=and | R2 unga=it+to>dog | S2 ulkan=enormous suyak=bone | V2 berildi=give+PASSIVE>receive .
      clauses: 2=main
  questions:
    - Sabzavotlarni nima nobud qilayotgan edi? | Shilliqqurtlar. | Kaptarlar. | Tomning iti.
    - Uzr soʻralgach, itga nima berildi? | Suyak. | Koptok. | Adyol.

whatever-happens:
  title: Nima boʻlsa ham
  patterns:
    no-matter-how:
      name: Darajaning ahamiyati yoʻqligini aytish
      shape:
        - S qanchalik C boʻlmasin , S V
        - qanchalik V+ma , S V
      notes: no-matter-with(qanchalik) empty-negative(qanchalik)
      forms:
        - u → boʻlmasin
        - sen → qilma
        - biz → tozalamaylik
    covering-every-case:
      name: Barcha holatlarni qamrab olish
      shape:
        - nima V+sa ham , S V
        - V+sa ham , V+masa ham , S V
      notes: no-matter-with(-sa_ham) whether-or-not-with(-sa_ham_-masa_ham)
      forms:
        - nima → nima boʻlsa ham
        - qayerga → qayerga borsa ham
  sentences:
    no-matter-how.1:
      say: S Sara=sara | M2 qanchalik=how:qanchalik+no-matter@no-matter-with(qanchalik) | C2 charchagan=tired | V2 boʻlmasin=be+no-matter@empty-negative(qanchalik) , | M bemorlari=patient+PLURAL+her bilan=with | T doim=always | C xushmuomala=tactful:xushmuomala .
      also: (S M2 C2 V2 , / M2 C2 V2 , S) (M T) C
      not: boʻlmasin > boʻlsin @empty-negative(qanchalik) / boʻlmaydi @no-matter-with(-masin) / boʻlmaylik @verb-agrees
    no-matter-how.2:
      say: R2 [ menga=i+to ] | M2 qanchalik=how:qanchalik+much@no-matter-with(qanchalik) | V2 xushomad_qilma=flatter+you+no-matter@empty-negative(qanchalik) , | O mashinamni=car+my | R [ senga=you+to ] | X [ baribir=anyway ] | V bermayman=give+not+i>lend+not+i .
      also: R2 M2 V2 , (O R X) V
    no-matter-how.3:
      say: O2 balkonni=balcony | M2 qanchalik=how:qanchalik@no-matter-with(qanchalik) tez-tez=often | V2 tozalamaylik=clean-verb+we+no-matter@empty-negative(qanchalik) , | S kaptarlar=pigeon+PLURAL | T [ doim=always ] | V qaytib_kelaveradi=return .
      also: (O2 M2) V2 , (S T) V / S , O2 M2 V2 , T V
      not: tozalamaylik > tozalaylik @empty-negative(qanchalik) / tozalamaymiz / tozalamaslik @no-matter-with(-maylik)
    no-matter-how.4:
      say: S jurnalist=journalist | O har_bir=every mish-mishni=rumor , | S2 [ u=it ] | C2 qanchalik=how:qanchalik@no-matter-with(qanchalik) haqiqatga_yaqin=plausible | V2 tuyulmasin=seem:tuyulmoq+no-matter>sound-verb+no-matter , | V tekshirishi=check kerak=must .
      also: S2 C2 V2 , S O V / S O V , S2 C2 V2 / O , S2 C2 V2 , S V / S , C2 V2 , O V
    no-matter-how.5:
      say: S2 vazifa=task | C2 qanchalik=how:qanchalik@no-matter-with(qanchalik) ogʻir=heavy>daunting | V2 koʻrinmasin=seem+no-matter@empty-negative(qanchalik) , | S bu=this ayollar=woman+PLURAL | O [ uni=it ] | V oxiriga_yetkazadi=finish:oxiriga_yetkazmoq .
      also: S2 C2 V2 , O S V / S , S2 C2 V2 , O V
      not: koʻrinmasin > koʻrinsin @empty-negative(qanchalik) / koʻrinmaydi / koʻrinmaslik @no-matter-with(-masin)
    covering-every-case.1:
      say: P2 ishda=work-noun+at | S2 nima=what>whatever | V2 boʻlsa=be+CONDITIONAL>happen ham=no-matter:ham@no-matter-with(-sa_ham) , | R menga=i+to | T doim=always | V yuragingni_ochishing=confide:yuragini_ochmoq+you mumkin=can:mumkin .
      also: P2 S2 V2 , T R V / (R T) V , P2 S2 V2
      not: boʻlsa ham > boʻladi ham / boʻlmoq ham @verb-form-before(ham,CONDITIONAL) / boʻlsak ham @verb-agrees
    covering-every-case.2:
      say: O2 bu=this ustalik_bilan_oʻylangan=ingenious mexanizmni=mechanism | S2 kim=who>whoever | V2 loyihalagan=design-verb boʻlsa=CONDITIONAL [ ham=no-matter:ham@no-matter-with(-sa_ham) ] , | S [ u=he>whoever ] | M soatlar=clock+PLURAL haqida=about | O koʻp=much [ narsa=thing ] | V bilgan=know+PAST .
      also: (O2 S2) V2 , S M O V
    covering-every-case.3:
      say: S2 natija=result | E2 [ bizga=we+DATIVE ] | V2 yoqsa=like+whether ham=also , yoqmasa=like+not@whether-or-not-with(-sa_ham_-masa_ham) ham=also , | O hisob-fakturani=invoice | V toʻlashimiz=pay+we kerak=must .
      also: (S2 E2) V2 , O V / O V , (S2 E2) V2
      not: yoqmasa > yoqmaydi / yoqsa emas / yoqmaslik @whether-or-not-with(-sa_ham_-masa_ham)
    covering-every-case.4:
      say: S Mia=mia | P2 qayerga=where-to>wherever | V2 borsa=go+CONDITIONAL ham=no-matter:ham@no-matter-with(-sa_ham) , | M [ oʻzi=self bilan=with ] | O rasm_daftari=sketchbook va=and bir_nechta=a-few qalam=pencil | V oladi=take .
      also:
        - (S P2 V2 , / P2 V2 , S) M O V
        - Mia qayerga borsa ham, oʻzi bilan bir nechta qalam va rasm daftari oladi.
    covering-every-case.5:
      say: O2 qaysi=which>whichever yoʻnalishni=route>itinerary | V2 tanlasangiz=choose+CONDITIONAL+you ham=no-matter:ham@no-matter-with(-sa_ham) , | O ikki=two tunni=night | P yarimorolda=peninsula+on | V oʻtkazasiz=spend-time+you .
      also: O2 V2 , P O V
      not: tanlasangiz > tanlaysiz / tanlamoq @verb-form-before(ham,CONDITIONAL) / tanlasang @form-matches-listener
    story.1:
      say: S Omar=omar | R qiziga=daughter+his+to , | S3 nima=what>whatever | V3 boʻlsa=be>happen ham=no-matter:ham , | P2 uning=her bazmida=party+at | O2 gitara=guitar | V2 chalishga=play-music+that-clause | V vaʼda_berdi=promise+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T oʻsha=that kuni=day | S u=he | M2 qanchalik=how:qanchalik+hard-adv | V2 izlamasin=search+no-matter , | O gitarasini=guitar+his | V topa=find olmadi=can+not+PAST .
    story.3:
      say: S2 musiqa_asbobing=musical-instrument+your>instrument | V2 boʻlsa=be+whether>have+whether ham=also , boʻlmasa=be+not ham=also , | S oʻnta=ten bola=child | O konsert=concert | V kutyapti=expect .
    story.4:
      say: S u=he | O qozonlar=pot+PLURAL va=and yogʻoch=wooden qoshiqlarni=spoon+PLURAL | V tarqatdi=hand-out+PAST , | S2 kutilmagan=unexpected>spontaneous konsert=concert | V2 favqulodda=phenomenal muvaffaqiyat=success qozondi=win:qozonmoq+PAST>be .
      clauses: 2=main
    story.5:
      say: S bu=this>that — | T2 shu_paytgacha=ever:shu_paytgacha | P2 qozonlaringdan=pot+PLURAL+your+from | V2@relative-before-noun chiqqan=exit+RELATIVE>come | C eng=most yaxshi=good narsa=thing .
      clauses: 2=in-C
  questions:
    - Omarning muammosi nima edi? | Gitarasini yoʻqotib qoʻygan edi. | Qoʻlini shikastlab olgan edi. | Qoʻshiqlarni unutib qoʻygan edi.
    - Bolalar qozonlar bilan nima qilishdi? | Musiqa chalishdi. | Shoʻrva pishirishdi. | Minora qurishdi.

hindsight:
  title: Ortga nazar
  patterns:
    another-present:
      name: Boshqacha oʻtmish bugunni qanday oʻzgartirishini faraz qilish
      shape: S V+ganda , hozir S C boʻlardi
      notes: mixed-condition unreal-condition-with(-ganda) unreal-result-with(boʻlardi)
      forms:
        - tugatmoq → tugatganida
        - boʻlmoq → boʻlardi, boʻlmasdi
    deducing-the-past:
      name: Nima boʻlganini taxmin qilish
      shape:
        - S V+gan boʻlsa kerak
        - S V+gan boʻlishi mumkin
        - S V+gan boʻlishi mumkin emas
      notes: past-deduction-with(-gan_boʻlsa_kerak) possibility-with(mumkin)
      forms: yemoq → yegan boʻlsa kerak
  sentences:
    another-present.1:
      say: L2 [ agar=if ] | T2 kecha_tunda=last-night | O2 telefonimni=phone+my | V2 quvvatlaganimda=charge-battery+if+i@mixed-condition , | T hozir=now | V adashib=lost:adashmoq yurmasdik=walk:yurmoq+not+we>be+not+we@unreal-result-with(-masdi) .
      also:
        - L2 O2 T2 V2 , T V
        - T2 L2 O2 V2 , T V
      not: yurmasdik > yurmadik / yurmaymiz / yurmaslik @unreal-result-with(-masdi)
    another-present.2:
      say: L2 [ agar=if ] | O2 yaxshiroq=good+COMPARATIVE poyabzal=shoe | V2 kiyganingda=wear+if+you@mixed-condition , | T hozir=now | P oyogʻingda=foot+your+on>you | S qavariq=blister | V boʻlmasdi=be+not>have+not@unreal-result-with(-masdi) .
      also: L2 O2 V2 , P T S V
      not: kiyganingda > kiyding / kiyarding / kiyganingni @unreal-condition-with(-ganda)
    another-present.3:
      say: L2 [ agar=if ] | S2 [ u=he ] | O2 shogirdlikni=apprenticeship | V2 tugatganida=finish+if@mixed-condition , | T bugun=today | C duradgor=carpenter | V boʻlardi=be@unreal-result-with(boʻlardi) .
      also: S2 L2 O2 V2 , T C V / L2 O2 V2 , (S2 T) C V
      not: boʻlardi > boʻlish / boʻlmoq / boʻlib @unreal-result-with(boʻlardi)
    another-present.4:
      say: L2 [ agar=if ] | S2 [ ular=they ] | O2 merosini=inheritance+their | V2 sovurmaganida=squander+not+if@mixed-condition , | T hali_ham=still | O mevazorga=orchard+to | V egalik_qilishardi=own-verb@unreal-result-with(-ardi) .
      also: (L2 S2) O2 V2 , (T O) V / L2 O2 V2 , S2 (T O) V
    another-present.5:
      say: L2 [ agar=if ] | S2 ota-onasi=parent+her | M2 shunchalik=so-degree [ koʻp=much ] | V2 fidoyilik_qilmaganida=sacrifice-verb:fidoyilik_qilmoq+not+if@mixed-condition , | S Sara=sara | T bugun=today | C shifokor=doctor | V boʻlarmidi=be+QUESTION ?
      also:
        - L2 S2 M2 V2 , T S C V / S , L2 S2 M2 V2 , T C V
        - S T C V , L2 S2 M2 V2
    deducing-the-past.1:
      say: O tortni=cake | S kimdir=someone | V yegan=eat+PARTICIPLE boʻlsa=AUXILIARY kerak=must-deduction@past-deduction-with(-gan_boʻlsa_kerak) , | L2 [ chunki=because ] | P2 hamma_joyda=everywhere | S2 ushoq=crumb | V2 [ bor=exist ] .
      also: S O V , L2 P2 S2 V2 / P2 S2 V2 , (S O) V
      not: yegan > yedi / yemoq / yeydi @past-deduction-with(-gan_boʻlsa_kerak)
    deducing-the-past.2:
      say: S pasportingning=passport+your muddati=time:muddat>expire | V tugagan=end-verb+PARTICIPLE>expire boʻlishi=AUXILIARY mumkin=can:mumkin emas=not@past-deduction-with(mumkin_emas) , | L2 [ chunki=because ] | O2 [ uni=it ] | T2 oʻtgan=last-previous yiligina=year+only | V2 yangilagansan=renew+you .
      also: S V , L2 T2 O2 V2
    deducing-the-past.3:
      say: S [ men=i ] | O2 ofisni=office | V2 yigʻishtirayotganimda=tidy-verb+while | O chekni=receipt | V yoʻqotib_qoʻygan=misplace+PARTICIPLE boʻlishim=AUXILIARY mumkin=may@past-deduction-with(-gan_boʻlishi_mumkin) .
      also: (S O2-V2 O) V
      not: boʻlishim > boʻlishi @verb-agrees / boʻldim / boʻlaman @verb-form-before(mumkin,VERBAL_NOUN)
    deducing-the-past.4:
      say: S radiatorlar=radiator+PLURAL | C sovuq=cold , | L2 [ demak=so:demak ] , | S2 isitish_tizimi=heating | T2 tunda=night+during | V2 toʻxtab_qolgan=stop+PARTICIPLE boʻlsa=AUXILIARY kerak=must-deduction@past-deduction-with(-gan_boʻlsa_kerak) .
      clauses: 2=main
      also: S C , L2 , T2 S2 V2
      not: boʻlsa kerak > kerak boʻlsa @word-before-word(boʻlsa,kerak) / boʻldi kerak / edi kerak @past-deduction-with(-gan_boʻlsa_kerak)
    deducing-the-past.5:
      say: S alpinistlar=mountaineer+PLURAL | M murakkab=difficult:murakkab relyef=terrain tufayli=because-of | V ortga_qaytgan=turn-back+PARTICIPLE boʻlishi=AUXILIARY mumkin=may@past-deduction-with(-gan_boʻlishi_mumkin) .
      also: M S V
    story.1:
      say: S Mia=mia | P studiyasining=studio+her eshigi=door oldidan=in-front | O binafsha=violet guldastasini=bouquet | V topdi=find+PAST , | L2 lekin=but | S2 hech_qanday=none:hech_qanday xatcha=note | V2 yoʻq=none>exist edi=PAST .
      clauses: 2=main
    story.2:
      say: O ularni=they | R senga=you+for | S biror=any:biror tortinchoq=timid oshiq=admirer | V qoldirib=leave-behind , qochib_ketgan=run-away boʻlsa=AUXILIARY kerak=must-deduction .
    story.3:
      say: P2 ishga=work-noun+to | T2 oʻz_vaqtida=on-time | V2 kelganimda=come+if+i , | S3 uning=he>it | C3 kim=who | V3 ekanini=be | V bilardim=know+i .
      clauses: 3=O
    story.4:
      say: S ular=they | T kun=day boʻyi=throughout>all | V taxmin_qilishdi=speculate+PAST , | T2 oxiri=end>until | S2 Omar=omar | O3 Saraga=sara+for olgan=buy:olmoq sovgʻasini=gift+his | V3 qidirib=look-for+CONVERB , | V2 otilib_kirdi=rush-in+PAST .
      clauses: 2=main 3=under-2
    story.5:
      say: O2 bogʻichimni=shoelace+my | V2 bogʻlayotganimda=tie+while+i | O gullarni=flower+PLURAL | P shu_yerda=here:shu_yerda | V qoldirgan=leave-behind boʻlsam=AUXILIARY+i kerak=must-deduction !
  questions:
    - Gullar aslida kimga atalgan edi? | Saraga. | Miaga. | Ninaga.
    - Omar gullarni nega qoʻlidan qoʻygan boʻlsa kerak? | Bogʻichini bogʻlash uchun. | Telefonga javob berish uchun. | Kalitlarini qidirish uchun.

saying-it-briefly:
  title: Qisqa va loʻnda
  patterns:
    act-after-act:
      name: Bir ishni keyingisiga qisqa bogʻlash
      shape:
        - S O V+gach , V
        - S O V+ib , V
      notes: after-with(-gach) linking-verb-form(-ib) converb-before-main
      forms:
        - yigʻmoq → yigʻgach
        - chiqmoq → chiqqach
        - taʼmirlamoq → taʼmirlagach
    accompanying-circumstance:
      name: Shu paytda yana nima boʻlayotganini qoʻshish
      shape:
        - S O V+gancha V
        - S O V+ib V
      notes: accompanying-with(-gancha) accompanying-with(-ib) converb-before-main
      forms:
        - changallamoq → changallagancha
        - xotirlamoq → xotirlab
  sentences:
    act-after-act.1:
      say: S Novak_xonim=ms-novak | O2 shartnomaning=contract+GENITIVE har_bir=every sahifasini=page | V2 sinchiklab_tekshirgach=scrutinize+CONVERB@after-with(-gach) , | T nihoyat=finally | O [ uni=it ] | V imzoladi=sign+PAST .
      also: (S O2 V2 , / O2 V2 , S) (T O) V / O2 V2 , T S O V
      not: sinchiklab_tekshirgach > sinchiklab_tekshirmoq / sinchiklab_tekshirish / sinchiklab_tekshirganini @after-with(-gach)
    act-after-act.2:
      say: S [ men=i ] | P2 Kanadada=canada+in | V2 ulgʻayib=grow-up+CONVERB@linking-verb-form(-ib) , | O uzun=long , sovuq=cold qishlarga=winter+PLURAL+to | V oʻrganib_qolganman=accustomed:oʻrganib_qolmoq+be .
      also:
        - P2 V2 , S O V
        - men Kanadada ulgʻayib, sovuq, uzun qishlarga oʻrganib qolganman.
      not: ulgʻayib > ulgʻaymoq / ulgʻayish / ulgʻayganni @linking-verb-form(-ib)
    act-after-act.3:
      say: O2 oshxonani=kitchen | V2 taʼmirlagach=renovate+CONVERB@after-with(-gach) , | M yangi=new mebelga=furniture+for | S pulimiz=money+our | V qolmadi=remain+not+PAST .
      also: O2 V2 , S M V
    act-after-act.4:
      say: S tadqiqotchilar=researcher+PLURAL | O2 yetarli=enough namuna=specimen | V2 yigʻgach=collect+CONVERB@after-with(-gach) , | P laboratoriyaga=laboratory+to | V qaytishdi=return+PAST .
      also: O2 V2 , S P V
      not: yigʻgach > yigʻmoq / yigʻish / yigʻganini @after-with(-gach)
    act-after-act.5:
      say: S Tom=tom | T2 bir_marta=once | V2 chuv_tushgach=cheat-swindle:chuv_tushmoq+CONVERB@after-with(-gach) , | T endi=now:endi | O odatdan_tashqari=unusually arzon=cheap takliflardan=offer-noun+PLURAL+from | V ehtiyot_boʻladi=wary:ehtiyot_boʻlmoq+be .
      also: (S T2 V2 , / T2 V2 , S) (T O) V / T2 V2 , T S O V
    accompanying-circumstance.1:
      say: S Leo=leo | P2 bir=one qoʻlida=hand+in | O2 chiptasini=ticket+his | V2 changallagancha=clutch+CONVERB@accompanying-with(-gancha) | P platforma=platform boʻylab=along | V yugurdi=run+PAST .
      also: S (P2 O2) V2 P V / (P2 O2) V2 S P V / S P (P2 O2) V2 V
      not: changallagancha > changallamoq / changallash / changallaganini @accompanying-with(-gancha)
    accompanying-circumstance.2:
      say: S [ biz=we ] | S2 barmoqlarimiz=finger+PLURAL+our | M2 sovuqdan=cold-noun+because-of | V2 uvishgan=numb holda=CONVERB@accompanying-with(-gan_holda) | O oxirgi=last avtobusni=bus | V kutdik=wait+PAST .
      also: S (S2 M2) V2 O V / (S2 M2) V2 S O V / S O (S2 M2) V2 V
    accompanying-circumstance.3:
      say: S ikki=two keksa=elderly doʻst=friend | P bogʻda=garden+in | O2 yoshligini=youth+their | V2 xotirlab=reminisce+CONVERB@accompanying-with(-b) | V oʻtirishdi=sit+PAST .
      also: S O2 V2 P V / P S O2 V2 V / O2 V2 , S P V
      not: xotirlab > xotirlamoq / xotirlash @accompanying-with(-b) / xotirlaydi @one-verb-changes
    accompanying-circumstance.4:
      say: P2 derazam=window+my ortida=behind:ortida>outside-of | S2 mashinalar=car+PLURAL | V2 signal_chalib=honk turganda=DURATIVE+when-link@accompanying-with(-ib_turganda) | S [ men=i ] | O ishimga=work-noun+my+to | V diqqatimni_jamlay=concentrate olmayman=can+not .
      also: (P2 S2) V2 S O V / S (P2 S2) V2 O V
    accompanying-circumstance.5:
      say: S yoʻlovchilar=passenger+PLURAL | M2 uzoq=long:uzoq kechikishdan=delay+from | V2 noligancha=grumble:nolimoq+CONVERB@accompanying-with(-gancha) | P dim=stuffy poyezddan=train+from | V tushishdi=descend+PAST>leave .
      also: S P M2 V2 V / M2 V2 S P V
      not: noligancha > nolimoq / nolish / noliganini @accompanying-with(-gancha)
    story.1:
      say: S Tom=tom | T2 kechasi=night:kechasi | O2 restoranni=restaurant | V2 yopgach=close+CONVERB , | P3 qutilar=box+PLURAL orasida=among | S3 nimadir=something | V3 shitirlayotganini=rustle | V eshitdi=hear+PAST .
      clauses: 3=O
    story.2:
      say: S u=he | S2 yuragi=heart+his | V2 dukillab=pound-beat+CONVERB , | P3 qoʻlida=hand+his+in | O3 tova=frying-pan | V3 ushlagancha=hold+CONVERB | P shovqin=noise tomon=toward | V pisib_bordi=creep+PAST .
    story.3:
      say: M oʻgʻrining=thief oʻrniga=instead-of | S u=he | O2 bir=one boʻlak=piece nonni=bread | V2@relative-before-noun kemirayotgan=gnaw+RELATIVE | O daydi=stray mushukchani=kitten | V topdi=find+PAST .
      clauses: 2=in-O
    story.4:
      say: S kichkina=small:kichkina mehmon=guest | O2 Tomning=tom+GENITIVE eng=most yaxshi=good baligʻini=fish | V2 yegach=eat+CONVERB , | P uning=his qalpogʻida=hat:qalpoq+in | V uxlab_qoldi=fall-asleep+PAST .
    story.5:
      say: S mitti=tiny gurman=gourmet | T endi=now:endi | Tb har=every oqshom=evening | P oʻsha_yerda=there:oʻsha_yerda | V ovqatlanadi=dine | L2 va=and | T2 biror_marta_ham=never:biror_marta_ham | O2 hisobni=bill | V2 toʻlamagan=pay+not .
      clauses: 2=main
  questions:
    - Nima shitirlayotgan edi? | Mushukcha. | Oʻgʻri. | Tipratikan.
    - Mehmon qayerda uxlab qoldi? | Tomning qalpogʻida. | Qutida. | Tovada.

reports:
  title: Hisobotlar
  patterns:
    naming-an-action:
      name: Harakatni narsa kabi atash
      shape:
        - O+ni V+ish O V
        - …ning V+ilishi O V
      notes: action-as-noun-with(-ish) subject-as-owner
      forms:
        - tiklamoq → koʻprikni tiklash
        - buzilmoq → teatrning buzilishi
    formal-links:
      name: Fikrlarni rasmiy bogʻlash
      shape:
        - M+ni inobatga olib , S V
        - M sababli S V
        - M+ga muvofiq S V
      notes: formal-link-with(inobatga_olib) formal-link-with(yuzasidan) postposition-takes-case(muvofiq,DATIVE)
      forms:
        - qoidalar → qoidalarga muvofiq
        - xarajat → xarajat jihatidan
  sentences:
    naming-an-action.1:
      say: S eski=old koʻprikni=bridge tiklash=restoration:tiklash@action-as-noun-with(-sh) | O kamida=at-least:kamida ikki=two yil=year | V vaqt_oladi=take-time .
      not: tiklash > tiklaydi / tiklab @action-as-noun-with(-sh) / tiklashni @subject-case(NOMINATIVE)
    naming-an-action.2:
      say: S teatrning=theater+GENITIVE buzilishi=demolition+PASSIVE@subject-as-owner | O mahalliy=local aholining=population>resident shikoyatlar=complaint+PLURAL toʻlqiniga=wave+to | V sabab_boʻldi=cause+PAST>provoke .
      also: O S V
      not: buzilishi > buzildi @action-as-noun-with(-ish) / buzilish @subject-as-owner / buzilishini @subject-case(NOMINATIVE)
    naming-an-action.3:
      say: S uskunalarni=equipment muntazam=regular tekshirish=inspection:tekshirish@action-as-noun-with(-ish) | O avariya=accident ehtimolini=likelihood | M ancha=substantially | V kamaytiradi=reduce .
      also:
        - O S M V
        - muntazam uskunalarni tekshirish avariya ehtimolini ancha kamaytiradi.
    naming-an-action.4:
      say: S universitet=university bilan=with hamkorligimiz=collaboration+our | O yangi=new turning=species+GENITIVE kashf_etilishiga=discover:kashf_etmoq+PASSIVE+VERBAL_NOUN>discovery@action-as-noun-with(-ish) | V olib_keldi=lead-to+PAST .
      also: O S V
      not: kashf_etilishiga > kashf_etildi @action-as-noun-with(-ish) / kashf_etilishda / kashf_etilishidan @verb-takes-case(olib_kelmoq,DATIVE)
    naming-an-action.5:
      say: S parom=ferry qatnovining=service-transport+GENITIVE toʻxtatilishi=suspension:toʻxtatish+PASSIVE@subject-as-owner | O bir_nechta=a-few qishloqni=village | M butunlay=completely | V dunyodan=world+from>isolated uzib_qoʻydi=cut:uzmoq+PAST>leave-in-state .
      also:
        - parom qatnovining toʻxtatilishi bir nechta qishloqni dunyodan butunlay uzib qoʻydi.
        - O S M V
    formal-links.1:
      say: M bino=building>structural konstruksiyasidagi=structural:konstruksiya shikastlarni=damage:shikast inobatga_olib=in-view-of@formal-link-with(inobatga_olib) , | S kutubxona=library | T nomaʼlum_muddatga=indefinitely | C yopiq=closed | V qoldiriladi=remain+CAUSATIVE+PASSIVE .
      also:
        - S M T C V
        - M , T S C V
      not: shikastlarni > shikastlarga / shikastlardan / shikastlarning @verb-takes-case(inobatga_olmoq,ACCUSATIVE)
    formal-links.2:
      say: S [ men=i ] | S2 siz=you | T2 oʻtgan=last-previous hafta=week | V2@relative-before-noun yuborgan=send+RELATIVE | M hisob-faktura=invoice yuzasidan=with-regard-to@formal-link-with(yuzasidan) | V yozmoqdaman=write+PROGRESSIVE@literary-form(-moqda) .
      clauses: 2=in-M
      also:
        - S T2 S2 V2 M V
        - (S2 T2) V2 M S V
    formal-links.3:
      say: M texnik=technical nosozlik=malfunction sababli=owing-to@formal-link-with(sababli) | S [ biz=we ] | O qabulingizni=appointment+your | V keyinga_qoldirishga=postpone majbur=obliged>must boʻldik=be+PAST .
      also: (M S O) V
      not: nosozlik sababli > sababli nosozlik @word-after-noun(sababli) / nosozlikni sababli / nosozlikka sababli @postposition-takes-case(sababli,NOMINATIVE)
    formal-links.4:
      say: M yangi=new qoidalarga=rule+PLURAL+DATIVE muvofiq=in-accordance-with@formal-link-with(muvofiq) , | S barcha=all ariza_beruvchilar=applicant+PLURAL | O bir_xil=same mezonlarga=criterion+PLURAL | V javob_berishi=meet-satisfy kerak=must .
      also: S M O V
      not: qoidalarga > qoidalar / qoidalarni / qoidalardan @postposition-takes-case(muvofiq,DATIVE)
    formal-links.5:
      say: M xarajat=cost-noun jihatidan=in-terms-of@formal-link-with(jihatidan) | S ikki=two variant=option orasidagi=between farq=difference | C arzimas=negligible .
      also: S M C
    story.1:
      say: S Ninaning=nina+GENITIVE hisoboti=report | S2 yovvoyi=wild oʻsimliklarni=vegetation olib_tashlash=removal | E2 shahar=town asalarilari=bee+PLURAL uchun=for | C2 zararli=detrimental | V2 ekanini=be+that-clause | V koʻrsatdi=show+PAST .
      clauses: 2=O
    story.2:
      say: M ushbu=this:ushbu natijalarni=result+PLURAL inobatga_olib=in-view-of , | S3 dala_gullari=wildflower+PLURAL | V3@relative-before-noun gullab-yashnay=flourish oladigan=can+RELATIVE | O2 oʻtloq=meadow | V2 yaratishni=create | V tavsiya_qilaman=recommend+i .
      clauses: 2=O 3=in-O2
    story.3:
      say: M moliyaviy=financial cheklovlar=constraint+PLURAL sababli=owing-to | S shahar=town | X faqat=only | R asalarisi=bee eng=most koʻp=many bogʻ=garden uchun=for | O mukofot=prize | V taklif_qila=offer oldi=can+PAST .
    story.4:
      say: S hakamlar=judge-contest+PLURAL | O2 qirqta=forty bogʻni=garden | M2 birma-bir=methodical:birma-bir | V2 tekshirib_chiqqach=check+CONVERB>inspection , | O oʻz=own>their qarorini=decision | V eʼlon_qilishdi=announce+PAST .
    story.5:
      say: T2 apreldan=april beri=since | O2 maysasini=grass+his oʻrishni=cut:oʻrmoq | M2 shunchaki=simply | V2@relative-before-noun unutgan=forget+RELATIVE | S Omar=omar | C gʻolib=winner | V boʻldi=be+PAST .
      clauses: 2=in-S
  questions:
    - Shahar nega oʻtloq yaratmadi? | Puli yetmadi. | Yeri yetmadi. | Hisobotga ishonmadi.
    - Omar nega gʻolib boʻldi? | Maysasini oʻrmagan edi. | Atirgul ekkan edi. | Asalari sotib olgan edi.

careful-claims:
  title: Ehtiyotkor fikrlar
  patterns:
    tendencies-and-appearances:
      name: Moyillik va taassurotni ifodalash
      shape:
        - S V+ishga moyil
        - S koʻpincha V
        - S V+ganga oʻxshaydi
      notes: tendency-with(moyil) tendency-with(koʻpincha) seeming-with(oʻxshaydi)
      forms:
        - ishonmoq → ishonishga moyilman
        - tasvirlanmoq → tasvirlanganga oʻxshaydi
    partial-denial:
      name: Fikrning faqat bir qismini inkor qilish
      shape:
        - S har doim ham C boʻlavermaydi
        - S C boʻlishi shart emas
        - gap … C+ligida emas
      notes: partial-denial-with(har_doim_ham) partial-denial-with(shart_emas)
      forms: boʻlmoq → boʻlavermaydi
  sentences:
    tendencies-and-appearances.1:
      say: S oʻtirib=sit>sedentary ishlaydigan=work+RELATIVE>job odamlar=people | T koʻpincha=often:koʻpincha>tend@tendency-with(koʻpincha) | O bel=back-body ogʻrigʻi=pain va=and charchoqdan=fatigue+from | V aziyat_chekadi=suffer .
      also: T S O V / S O T V
    tendencies-and-appearances.2:
      say: S yangi=new dori=medicine | O2 jiddiy=serious nojoʻya_taʼsir=side-effect | V2 koʻrsatmasdan=show+without>cause+without | O ogʻriqni=pain | V yengillashtiradiganga=alleviate+DATIVE | Vb oʻxshaydi=seem:oʻxshamoq@seeming-with(oʻxshaydi) .
      also:
        - S O O2 V2 V Vb
        - O2 V2 S O V Vb
      not: yengillashtiradiganga > yengillashtiradi / yengillashtiradiganni / yengillashtirmoq @verb-takes-case(oʻxshamoq,DATIVE)
    tendencies-and-appearances.3:
      say: M2 tez=quickly | V2 qaror_qilishim=decide+i kerak=must boʻlganda=when-link | S [ men=i ] | O3 ichki_sezgimga=intuition+my | V3 ishonishga=trust+DATIVE | C moyilman=prone+be>tend@tendency-with(moyil) .
      also: S M2 V2 O3 V3 C
      not: ishonishga > ishonaman / ishonishni / ishonmoq @verb-takes-case(moyil,DATIVE)
    tendencies-and-appearances.4:
      say: P bu=this kartinada=painting+in | P2 daladan=field+from | V2@relative-before-noun qaytayotgan=return+RELATIVE | S dehqonlar=peasant+PLURAL oilasi=family | V tasvirlanganga=portray+PASSIVE+DATIVE | Vb oʻxshaydi=seem:oʻxshamoq@seeming-with(oʻxshaydi) .
      clauses: 2=in-S
      not: tasvirlanganga > tasvirlandi / tasvirlanganni / tasvirlangandan @verb-takes-case(oʻxshamoq,DATIVE)
    tendencies-and-appearances.5:
      say: S2 darslar=lesson+PLURAL | C2 uzun=long va=and zerikarli=tedious>monotonous | V2 boʻlganda=be+when-link | S talabalar=student+PLURAL | V3 xayol_surishga=daydream+DATIVE | M koʻproq=more | C moyil=prone>likely@tendency-with(moyil) | V [ boʻladi=be ] .
      also:
        - (S S2-C2-V2) (V3 M) C V
        - darslar zerikarli va uzun boʻlganda talabalar xayol surishga koʻproq moyil boʻladi.
    partial-denial.1:
      say: S qimmat=expensive materiallar=material+PLURAL | M arzonlaridan=cheap+than | C chidamliroq=durable+more | V boʻlishi=be shart=must:shart>necessarily emas=not@partial-denial-with(shart_emas) .
      also: M S C V
      not: shart emas > emas shart @negation-after-denied / shart yoʻq @word-for-this-sense(emas,yoʻq) / shartmaydi @negation-with(emas)
    partial-denial.2:
      say: S gap=matter:gap | C [ mening=i+GENITIVE ] badgumonligimda=cynical:badgumon+my+in emas=not@partial-denial-with(gap_…_emas) , | E2 menga=i+DATIVE | X2 [ shunchaki=simply ] | S2 ishonarli=credible dalil=evidence | V2 kerak=need .
      clauses: 2=main
      also: S C , X2 E2 S2 V2
    partial-denial.3:
      say: S2 kompaniya=company | M2 qonunan=legally | V2@relative-before-noun qila=do oladigan=can+RELATIVE | S hamma_ish=everything:hamma_ish ham=EMPHASIS@partial-denial-with(hamma_…_ham) | O axloqqa=ethical:axloq+to | V toʻgʻri_kelavermaydi=fit+not>be+not .
      clauses: 2=in-S
      also: M2 S2 V2 S O V
    partial-denial.4:
      say: S [ biz=we ] | S2 afzalliklar=advantage+PLURAL | O2 kamchiliklardan=drawback+PLURAL+than | V2 ustun_kelishiga=outweigh+that-clause | M toʻliq=entirely:toʻliq@partial-denial-with(toʻliq_…_emas) | C amin=certain>convinced emasmiz=not+be .
      clauses: 2=O
      also: S2 O2 V2 S M C
      not: amin emasmiz > aminmiz emas @person-ending-on(emas) / amin yoʻqmiz @word-for-this-sense(emas,yoʻq) / emasmiz amin @negation-after-denied
    partial-denial.5:
      say: S eng=most bilimdon=knowledgeable mutaxassislar=expert+PLURAL | T har_doim=always:har_doim [ ham=EMPHASIS@partial-denial-with(har_doim_ham) ] | C eng=most yaxshi=good oʻqituvchi=teacher | V boʻlavermaydi=be+not .
      also:
        - T S C V
        - eng bilimdon mutaxassislar ham har doim eng yaxshi oʻqituvchi boʻlavermaydi.
      not: boʻlavermaydi > boʻlaveradi yoʻq @negative-in-verb / boʻlavermayman / boʻlavermaslik @verb-agrees
    story.1:
      say: S Leo=leo | M xavotir=apprehensive:xavotir bilan=with | R Saradan=sara+from | O romanining=novel+his birinchi=first bobi=chapter haqidagi=about samimiy=candid fikrini=opinion+her | V soʻradi=ask+PAST>ask-request .
    story.2:
      say: S2 bob=chapter | C2 yomon=bad | V demoqchi=say:demoq+want>that-clause emasman=not , | L3 lekin=but | S3 qahramoning=heroine:qahramon+your | T3 koʻpincha=often:koʻpincha>tend | M3 oʻta=terribly kinoyali=sarcastic | V3 gapiradi=speak>be .
      clauses: 2=O 3=main
    story.3:
      say: S bu=this>that | C nuqson=flaw | V boʻlishi=be shart=must:shart>necessarily emas=not , | L2 axir=because:axir | S2 u=she | T2 har=every kuni=day | O2 odamlarning=people hayotini=life ham=also | V2 saqlab_qoladi=save:saqlab_qolmoq .
    story.4:
      say: S Sara=sara | O oʻqishda=read | V davom_etdi=continue+PAST | L2 va=and | E3 qahramonning=heroine:qahramon+GENITIVE | S3 gitara=guitar chaladigan=play-music parishonxotir=forgetful eri=husband | V3 borligini=exist+that-clause>have | V2 bilib_qoldi=discover:bilib_qolmoq+PAST .
      clauses: 2=main 3=O2
    story.5:
      say: X oʻylab_qarasam=on-reflection , | S u=she | C sabri=patience beqiyos=immense , juda=very ziyrak=perceptive ayolga=woman | V oʻxshaydi=seem:oʻxshamoq .
  questions:
    - Sara avvaliga nimani tanqid qiladi? | Qahramonning kinoyalarini. | Voqealarning sustligini. | Uzundan uzoq tasvirlarni.
    - Sara nega fikridan qaytadi? | Qahramonda oʻzini taniydi. | Leo bobni qayta yozadi. | Omar kitobni maqtaydi.

negotiating:
  title: Muzokara
  patterns:
    setting-terms:
      name: Kelishuv shartlarini belgilash
      shape: S V+ishi sharti bilan S V
      notes: provided-with(sharti_bilan) linker-last
      forms:
        - tuzatmoq → tuzatishingiz sharti bilan
        - boʻlmoq → boʻlishi sharti bilan
    taking-precautions:
      name: Koʻngilsizlikning oldini olish
      shape:
        - S V+ishi ehtimoliga qarshi V
        - S V , aks holda S V
      notes: in-case-with(ehtimoliga_qarshi) otherwise-with(aks_holda)
      forms:
        - qaytmoq → qaytishi ehtimoliga qarshi
        - boʻlmoq → boʻlib qolsa deb
  sentences:
    setting-terms.1:
      say: O2 suv_quvurlarini=plumbing | V2 tuzatishingiz=repair+you | L2 sharti_bilan=on-condition-that@provided-with(sharti_bilan) | S [ biz=we ] | O shartnomani=contract | V imzolaymiz=sign .
      also: S (O2-V2-L2 O) V
      not: tuzatishingiz > tuzatasiz / tuzating / tuzatib @verb-form-before(sharti_bilan,VERBAL_NOUN)
    setting-terms.2:
      say: R2 menejerga=manager+to | T2 oldindan=beforehand | V2 aytishing=tell+you | L2 sharti_bilan=provided-that@provided-with(sharti_bilan) | S [ men=i ] | M [ sen=you bilan=with ] | O smena=shift | V almashaman=swap .
      also: (R2 T2) V2 L2 S M O V / S (R2 T2) V2 L2 M O V / S M (R2 T2) V2 L2 O V
    setting-terms.3:
      say: S tashrif_buyuruvchilar=visitor+PLURAL | O2 xavfsizlik=safety qoidalariga=rule+PLURAL | V2 rioya_qilish=comply | L2 sharti_bilan=on-condition-that@provided-with(sharti_bilan) | P laboratoriyaga=laboratory+to | V kirishi=enter mumkin=may-allowed .
      also: (S O2-V2-L2 P) V
      not: rioya_qilish sharti_bilan > sharti_bilan rioya_qilish @linker-last / rioya_qiladi sharti_bilan / rioya_qilib sharti_bilan @verb-form-before(sharti_bilan,VERBAL_NOUN)
    setting-terms.4:
      say: S [ u=she ] | O uyini=house+her | C2 kutubxonaga=library+to | V2 aylantirilishi=become:aylanmoq+CAUSATIVE+PASSIVE | L2 sharti_bilan=on-condition-that@provided-with(sharti_bilan) | R shaharga=town+to | V vasiyat_qildi=bequeath+PAST .
      also: S O R C2 V2 L2 V / (S C2-V2-L2) O R V
    setting-terms.5:
      say: S2 tajribali=experienced muhandis=engineer | V2 nazorat_qilishi=oversee | L2 sharti_bilan=provided-that@provided-with(sharti_bilan) | S bank=bank | O loyihani=project | V moliyalashtiradi=finance-verb .
      also: (S2-V2-L2 S O) V
      not: nazorat_qilishi > nazorat_qiladi / nazorat_qilib @verb-form-before(sharti_bilan,VERBAL_NOUN) / nazorat_qilishim @verb-agrees
    taking-precautions.1:
      say: S2 pudratchi=contractor | V2 fikridan_qaytishi=change-mind | L2 ehtimoliga_qarshi=in-case:ehtimoliga_qarshi@in-case-with(ehtimoliga_qarshi) | O kelishuv=agreement nusxasini=copy | V saqlab_qoʻying=keep:saqlamoq+IMPERATIVE .
      also: O S2 V2 L2 V
      not: fikridan_qaytishi > fikridan_qaytadi / fikridan_qaytib / fikridan_qaytsa @verb-form-before(ehtimoliga_qarshi,VERBAL_NOUN)
    taking-precautions.2:
      say: S [ biz=we ] | O bronni=booking | T bugun=today | V tasdiqlashimiz=confirm kerak=must , | L2 aks_holda=otherwise@otherwise-with(aks_holda) | O2 zakalatimizdan=deposit+our | V2 mahrum_boʻlamiz=forfeit+we .
      clauses: 2=main
      also: (S O T) V , L2 O2 V2
      not: aks_holda > aks_hol / holda_aks / aks_holga @fixed-expression(aks_holda)
    taking-precautions.3:
      say: S2 mijozlar=client+PLURAL | O2 ranglarni=color+PLURAL | V2 solishtirmoqchi=compare+want boʻlib_qolsa=CONDITIONAL | L2 deb=QUOTATIVE>in-case@in-case-with(-ib_qolsa_deb) , | S [ men=i ] | O bir_nechta=a-few namuna=sample | V olib_keldim=bring+PAST .
      also: S S2 O2 V2 L2 , O V / S O V , S2 O2 V2 L2
    taking-precautions.4:
      say: P bu=this bozorda=market+at | V savdolashishing=haggle+you kerak=must , | L2 aks_holda=otherwise@otherwise-with(aks_holda) | O2 ikki_baravar=twice:ikki_baravar [ koʻp=much ] | V2 toʻlaysan=pay+you .
      clauses: 2=main
      not: toʻlaysan > toʻlading @tense-matches-time / toʻlamoq @verb-agrees / toʻlaysiz @form-matches-listener
    taking-precautions.5:
      say: X [ iltimos=please ] , | O talablaringizni=requirement+PLURAL+your | M aniq=clearly | V ifodalang=formulate+IMPERATIVE , | L2 aks_holda=otherwise@otherwise-with(aks_holda) | T2 boshidanoq=outset:bosh+from | S2 anglashilmovchiliklar=misunderstanding+PLURAL | V2 boʻladi=be>exist .
      clauses: 2=main
      also:
        - (X , O / O , X ,) M V , L2 (T2 S2) V2
        - O M V , X , L2 (T2 S2) V2
    story.1:
      say: S Mia=mia | O janob_Silvaning=mr-silva+GENITIVE boʻsh=empty ustaxonasini=workshop | V ijaraga_olmoqchi=rent-verb+want edi=PAST , | L2 lekin=but | S3 narxi=price | C3 haddan_tashqari_qimmat=prohibitive | V3 boʻlishidan=be | V2 qoʻrqardi=fear-verb+PAST .
      clauses: 2=main 3=O2
    story.2:
      say: S Mia=mia>she | M2 u=he bilan=with | V2 savdolashishga=haggle toʻgʻri_kelib_qolsa=must:toʻgʻri_kelmoq | L2 deb=QUOTATIVE>in-case , | O puxta=elaborate nutq=speech | V tayyorladi=prepare+PAST .
    story.3:
      say: T2 yakshanba=sunday kunlari=day+PLURAL | M2 men=i bilan=with | O2 choy=tea | V2 ichish=drink | L2 sharti_bilan=on-condition-that | O undan=it | M tekinga=for-free | V foydalanishingiz=use+you mumkin=may-allowed .
    story.4:
      say: O2 tortni=cake | S2 men=i | V2 olib_kelishimga=bring | V ruxsat_berishingiz=let+you kerak=must , | L3 aks_holda=otherwise | O3 taklifingizni=offer-noun+your | V3 qabul_qila=accept olmayman=can+not+i .
      clauses: 2=O 3=main
    story.5:
      say: S ularning=their yakshanbalik=sunday choyxoʻrligi=tea:choyxoʻrlik | S2 Mia=mia | T2 hech_qachon=never | V2@relative-before-noun kechikmaydigan=late+not+RELATIVE | C yagona=only-adj uchrashuvga=appointment:uchrashuv | V aylandi=become:aylanmoq+PAST .
      clauses: 2=in-C
  questions:
    - Janob Silva evaziga nima istaydi? | Yakshanba kunlari suhbatdosh. | Bogʻ ishlarida yordam. | Ozgina ijara haqi.
    - Mia qanday shart qoʻyadi? | Tortni oʻzi olib keladi. | Devorlarni oʻzi boʻyaydi. | Shartnoma imzolanadi.

drama:
  title: Keskin voqealar
  patterns:
    instant-succession:
      name: Ketma-ket yuz bergan voqealar
      shape:
        - S V+ishi bilanoq S V
        - S endigina V+gan ediki , S V
      notes: as-soon-as-with(bilanoq) as-soon-as-with(endigina_…_ediki)
      forms:
        - biz → chiqishimiz bilanoq
        - men → endigina ochgan edimki
    not-until-then:
      name: Ish qanchalik kech boʻlganini taʼkidlash
      shape:
        - S V+gandan keyingina V
        - S V+gandagina V
        - S V+maguncha V+maydi
      notes: only-after-with(-gina) until-with(-maguncha)
      forms:
        - keyin → keyingina
        - tarqaganda → tarqagandagina
  sentences:
    instant-succession.1:
      say: S2 [ biz=we ] | P2 kanoega=canoe+into | V2 chiqishimiz=climb+VERBAL_NOUN | L2 bilanoq=no-sooner@as-soon-as-with(bilanoq) | S [ u=it ] | V choʻka=sink-verb boshladi=begin+PAST .
      also: P2 S2 V2 L2 S V
      not: chiqishimiz > chiqdik / chiqib @verb-form-before(bilanoq,VERBAL_NOUN) / chiqishim @verb-agrees
    instant-succession.2:
      say: S2 boʻron=storm | P2 shaharga=town+to | V2 yetib_kelishi=reach:yetib_kelmoq+VERBAL_NOUN | L2 bilanoq=no-sooner@as-soon-as-with(bilanoq) | S chiroqlar=light-lamp+PLURAL | V lipillay=flicker boshladi=begin+PAST .
      also: P2 S2 V2 L2 S V / S S2 P2 V2 L2 V
      not: yetib_kelishi bilanoq > bilanoq yetib_kelishi @linker-last / yetib_keldi bilanoq / yetib_kelib bilanoq @verb-form-before(bilanoq,VERBAL_NOUN)
    instant-succession.3:
      say: S [ men=i ] | O darvozani=gate | T endigina=just:endigina>hardly@as-soon-as-with(endigina_…_ediki) | V ochgan=open edimki=PAST_PERFECT+when-link , | O2 [ menga=i+to ] | S2 vahshiy=ferocious [ bir=INDEFINITE ] gʻoz=goose | V2 hujum_qildi=attack+PAST .
      also:
        - (S O T) V , (O2 S2) V2
        - men darvozani endigina ochgan edimki, menga bir vahshiy gʻoz hujum qildi.
        - men darvozani endigina ochgan edimki, bir vahshiy gʻoz menga hujum qildi.
        - men endigina darvozani ochgan edimki, menga bir vahshiy gʻoz hujum qildi.
        - men endigina darvozani ochgan edimki, bir vahshiy gʻoz menga hujum qildi.
    instant-succession.4:
      say: S2 [ ular=they ] | O2 aksiyalarni=share-stock+PLURAL | V2 sotib_olishlari=buy+VERBAL_NOUN | L2 bilanoq=no-sooner@as-soon-as-with(bilanoq) | S narx=price | V keskin_tushdi=plummet+PAST .
      also: S S2 O2 V2 L2 V
    instant-succession.5:
      say: S Tom=tom | O baliqni=fish | T endigina=just:endigina>barely@as-soon-as-with(endigina_…_ediki) | P stolga=table+to | V qoʻygan=put ediki=PAST_PERFECT+when-link , | S2 mushuk=cat | O2 [ unga=it+to ] | V2 tashlandi=pounce+PAST .
      also:
        - S (O T P) V , (S2 O2) V2
        - T S (O P) V , (S2 O2) V2
      not: qoʻygan ediki > qoʻyadi ediki @earlier-past-with(-gan_edi) / qoʻygan edimki @verb-agrees / ediki qoʻygan @helper-after-verb
    not-until-then.1:
      say: S [ men=i ] | V2 [ pulni=money ] toʻlaganimdan=pay+i | L2 keyingina=after+only@only-after-with(-gina) | C3 qanchalik=how:qanchalik sodda=naive | V3 boʻlganimni=be+i | V angladim=realize+PAST .
      clauses: 3=O
      also: (S V2-L2 C3-V3) V
      not: toʻlaganimdan > toʻladim / toʻlaganim / toʻlaganimga @postposition-takes-case(keyin,ABLATIVE)
    not-until-then.2:
      say: S2 tuman=fog | V2 tarqagandagina=clear-disperse+when-link+only@only-after-with(-gina) | S [ biz=we ] | O qalʼaning=castle+GENITIVE qorasini=silhouette:qora | V koʻrdik=see+PAST .
      also: S (S2-V2 O) V
      not: tarqagandagina > tarqadigina / tarqamoqgina @when-with(-ganda) / tarqaganginada @word-before-word(-da,-gina)
    not-until-then.3:
      say: S direktor=director | T uzoq=long:uzoq tergovdan=investigation keyingina=after+only@only-after-with(-gina) | O2 pora=bribe | V2 olganini=take | V tan_oldi=admit+PAST .
      clauses: 2=O
      also: T S O2 V2 V / S O2 V2 T V
      not: tergovdan keyingina > keyingina tergovdan @word-after-noun(keyin) / tergov keyingina / tergovga keyingina @postposition-takes-case(keyin,ABLATIVE)
    not-until-then.4:
      say: S2 tuproq=soil | M2 yetarlicha=enough:yetarlicha | V2 isimaguncha=warm:isimoq+until@until-with(-maguncha) | S bu=this urugʻlar=seed+PLURAL | V unib_chiqmaydi=sprout+not .
      also: S S2 M2 V2 V
    not-until-then.5:
      say: S [ sizlar=you-plural ] | P2 choʻqqiga=summit+to | V2 yetganingizdagina=reach:yetmoq+when-link+only@only-after-with(-gina) | O butun=whole manzarani=panorama | V koʻrasizlar=see .
      also: (S P2-V2 O) V
    story.1:
      say: S Leo=leo | P2 koʻprikka=bridge+to | V2 yetib_borishi=reach | L2 bilanoq=no-sooner | P daryoda=river+in | O kichkina=small:kichkina qoʻlni=hand | V koʻrib_qoldi=see+PAST .
    story.2:
      say: S u=he | M beixtiyor=instinctively | P muzdek=icy suvga=water+into | V shoʻngʻidi=plunge+PAST | L2 va=and | O2 oqimga=current-water qarshi=against | M2 shiddat_bilan=fiercely | V2 kurashdi=fight:kurashmoq+PAST .
      clauses: 2=main
    story.3:
      say: S u=he | P2 ortga=back | V2 suzib_kelganidan=swim | L2 keyingina=after+only | O3 katta=big>large qoʻgʻirchoqni=doll | V3 qutqarganini=rescue+that-clause | V payqadi=notice+PAST .
      clauses: 3=O
    story.4:
      say: S2 Saraning=sara+GENITIVE kichkina=small:kichkina qizi=daughter | M2 yigʻlagancha=cry>tear | P2 u=he tomon=toward | V2 yugurib=run kelguncha=come+until | S vaziyat=situation | C kulgili=ludicrous | V tuyulardi=seem:tuyulmoq+PAST .
    story.5:
      say: S u=she | O shu=that:shu qoʻgʻirchoqni=doll | T kun=day boʻyi=throughout>all | V izladi=search+PAST , | L2 demak=so:demak , | T2 endi=now:endi | S2 sen=you | C2 uning=her qahramonisan=hero+be .
      clauses: 2=main
  questions:
    - Leo daryodan nimani olib chiqdi? | Qoʻgʻirchoqni. | Bolani. | Itni.
    - Bundan kim eng koʻp xursand boʻldi? | Saraning qizi. | Tomning singlisi. | Mianing boshligʻi.

likeness:
  title: Oʻxshatish
  patterns:
    imagined-likeness:
      name: Xayoldagi holatga oʻxshatish
      shape: S goʻyo V+gandek V
      notes: as-if-with(-dek) as-if-with(goʻyo) clause-before-main
      forms:
        - bilmoq → bilgandek
        - oʻtmoq → oʻtayotgandek
    drawing-a-parallel:
      name: Oʻxshashlikni koʻrsatish
      shape: xuddi S V+gani kabi , S ham V
      notes: just-as-with(kabi) parallel-halves
      forms:
        - oʻrganmoq → oʻrganganim kabi
        - tayanmoq → tayangani kabi
  sentences:
    imagined-likeness.1:
      say: S [ u=he ] | M hamkasblari=colleague+PLURAL+his bilan=with | L2 [ goʻyo=as-if ] | C2 qoʻl_ostidagi_xodimlaridek=subordinate+his+as-if@as-if-with(-dek) | V gaplashadi=talk .
      also:
        - M S L2 C2 V
        - S L2 C2 M V / S M V , L2 C2
    imagined-likeness.2:
      say: S [ u=she ] | L2 [ goʻyo=as-if ] | O2 javobni=answer-noun | T2 boshidanoq=beginning:bosh+from | V2 bilgandek=know+as-if@as-if-with(-dek) | M kerilib=smugly | V jilmaydi=smile+PAST .
      also: S (L2 O2 T2) V2 M V / L2 (O2 T2) V2 S M V / S M V , L2 (O2 T2) V2
      not: bilgandek > bilmoq / bilganni / bildidek @as-if-with(-gandek)
    imagined-likeness.3:
      say: M@question-word-first nega=why | O menga=i+to | L2 [ goʻyo=as-if ] | O2 andishasiz=insensitive [ bir=INDEFINITE ] gap=remark>something | V2 aytgandek=say+as-if@as-if-with(-dek) | V qarayapsan=look+you ?
      also:
        - (M O L2-O2-V2) V
        - nega menga goʻyo bir andishasiz gap aytgandek qarayapsan?
        - menga nega goʻyo bir andishasiz gap aytgandek qarayapsan?
        - nega goʻyo bir andishasiz gap aytgandek menga qarayapsan?
      not: aytgandek > aytmoq / aytganni / aytdimdek @as-if-with(-gandek)
    imagined-likeness.4:
      say: S eski=old kir_yuvish_mashinasi=washing-machine | L2 [ goʻyo=as-if ] | P2 oshxonadan=kitchen+through | S2 poyezd=train | V2 oʻtayotgandek=pass+as-if@as-if-with(-dek) | V gumburlaydi=rumble .
      also: S L2 S2 P2 V2 V / S V , L2 (P2 S2) V2 / L2 (P2 S2) V2 S V
      not: oʻtayotgandek > oʻtayotganni / oʻtmoq / oʻtyaptidek @as-if-with(-yotgandek)
    imagined-likeness.5:
      say: S [ biz=we ] | O suvdan=water+ABLATIVE | L2 [ goʻyo=as-if ] | S2 sayyoramizning=planet+our resurslari=resource+PLURAL | C2 cheksizdek=limitless+as-if@as-if-with(-dek) | V foydalanamiz=use .
      also: (S L2-S2-C2) O V / S O V , L2 S2 C2
    drawing-a-parallel.1:
      say: E2 yuguruvchiga=runner+DATIVE | S2 chidamlilik=stamina | V2 kerak=need boʻlgani=PARTICIPLE | L2 kabi=just-as:kabi@just-as-with(kabi) , | E yozuvchiga=writer+DATIVE [ ham=also>thus ] | S sabr=patience | V kerak=need .
      also: E , E2 S2 V2 L2 , S V
      not: boʻlgani kabi > kabi boʻlgani @linker-last / boʻladi kabi / boʻlib kabi @verb-form-before(kabi,PARTICIPLE)
    drawing-a-parallel.2:
      say: S2 qoʻshiq=song | O2 xotiralarni=memory-recollection+PLURAL | V2 uygʻota=evoke olgani=can | L2 kabi=just-as:kabi@just-as-with(kabi) , | S tanish=familiar hid=smell-noun ham=also>thus | O [ ularni=they>memory-recollection ] | V uygʻota=evoke oladi=can .
      also:
        - tanish hid ham qoʻshiq kabi xotiralarni uygʻota oladi.
        - qoʻshiq kabi, tanish hid ham xotiralarni uygʻota oladi.
        - tanish hid ham xotiralarni qoʻshiq kabi uygʻota oladi.
        - S , S2 O2 V2 L2 , O V
    drawing-a-parallel.3:
      say: S2 parazitlar=parasite+PLURAL | O2 daraxtni=tree | V2 zaiflashtirgani=weaken+PARTICIPLE | L2 kabi=just-as:kabi@just-as-with(kabi) , | S aldov=deceit [ ham=also>thus ] | O doʻstlikni=friendship | V zaiflashtiradi=weaken .
      also: S , S2 O2 V2 L2 , O V / S O S2 O2 V2 L2 V
      not: zaiflashtirgani > zaiflashtirdi / zaiflashtirib / zaiflashtirsa @verb-form-before(kabi,PARTICIPLE)
    drawing-a-parallel.4:
      say: S2 [ men=i ] | O2 oʻtmishdoshimdan=predecessor+my+from | V2 oʻrganganim=learn+PARTICIPLE | L2 kabi=just-as:kabi@just-as-with(kabi) , | S siz=you [ ham=also>thus ] | O mendan=i+from | V oʻrganasiz=learn .
      also: S , S2 O2 V2 L2 , O V
      not: oʻrganganim > oʻrgandim / oʻrganib @verb-form-before(kabi,PARTICIPLE) / oʻrgangani @verb-agrees
    drawing-a-parallel.5:
      say: S2 oʻsimliklar=plant+PLURAL | O2 yorugʻlikka=light+to | V2 muhtoj_boʻlgani=need:muhtoj_boʻlmoq+PARTICIPLE>rely | L2 kabi=just-as:kabi@just-as-with(kabi) , | S bolalar=child+PLURAL [ ham=also ] | O ota-onasining=parent+their tasallisiga=reassurance+to | V muhtoj_boʻladi=need:muhtoj_boʻlmoq>rely .
      also: S , S2 O2 V2 L2 , O V / S O V , S2 O2 V2 L2
    story.1:
      say: S Tomning=tom+GENITIVE yangi=new shogirdi=apprentice | O kuygan=burn-intransitive>burn sousiga=sauce+her | L2 goʻyo=as-if | S2 dunyoning=world+GENITIVE oxiri=end | V2 kelgandek=come+as-if>end-verb | V tikilib_turardi=stare+PAST .
    story.2:
      say: S2 bola=child | M2 yiqila-yiqila=fall+by | O2 yurishni=walk:yurmoq | V2 oʻrgangani=learn | L2 kabi=just-as:kabi , | S oshpaz=cook-noun ham=also>thus | M xatolar=mistake+PLURAL orqali=through | V oʻrganadi=learn .
    story.3:
      say: S u=he | O qop-qora=black+completely tovani=frying-pan | L3 goʻyo=as-if | C3 qimmatbaho=precious:qimmatbaho javohirdek=gem+as-if | V2 ushlab=hold+CONVERB , | V olib_chiqdi=take-out:olib_chiqmoq+PAST .
      clauses: 3=under-2
    story.4:
      say: O buni=this | T oshpazlikdagi=cook-noun+in birinchi=first kunimda=day+my | V kuydirganman=burn+i , | S2 oʻt_oʻchiruvchilar=firefighter+PLURAL | T2 ikki_marta=twice | V2 kelishga=come majbur=obliged>must boʻlgan=be+PAST .
      clauses: 2=main
    story.5:
      say: S shogird=apprentice>she | V2 kulib=laugh+CONVERB , | M qaytadan=again:qaytadan | V boshladi=begin+PAST , | T3 endi=now:endi | P3 plita=stove tepasida=over | S3 ikkita=two qora=black tova=frying-pan | V3 osilib_turibdi=hang .
      clauses: 3=main
  questions:
    - Shogird nega xafa edi? | Sousni kuydirib qoʻygan edi. | Likopni sindirib qoʻygan edi. | Tom unga baqirgan edi.
    - Eski tovani kim ishdan chiqargan edi? | Tom. | Omar. | Nina.

degrees:
  title: Darajalar
  patterns:
    even-less-likely:
      name: Ehtimoli yanada kam narsani rad etish
      shape: … u yoqda tursin , … ham V+maydi
      notes: let-alone-with(u_yoqda_tursin) fixed-expression(u_yoqda_tursin)
      forms: tayyorlamoq → tayyorlash u yoqda tursin
    correcting-an-impression:
      name: Notoʻgʻri taassurotni tuzatish
      shape:
        - S C emas , aksincha , V
        - S …dan koʻra koʻproq C
      notes: far-from-with(aksincha) not-so-much-with(-dan_koʻra_koʻproq)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | O2 murakkab=elaborate:murakkab kechki_ovqat=dinner | V2 tayyorlash=prepare+VERBAL_NOUN | L2 u_yoqda_tursin=let-alone@let-alone-with(u_yoqda_tursin) , | O tuxumni=egg [ ham=even:ham ] | M arang=barely | V qaynatadi=boil+CAUSATIVE .
      also: O2 V2 L2 , S O M V / S O M V , O2 V2 L2
      not: u_yoqda_tursin > u_yoqda_turadi / u_yoqqa_tursin / tursin_u_yoqda @fixed-expression(u_yoqda_tursin)
    even-less-likely.2:
      say: X butun=whole ssenariy=screenplay u_yoqda_tursin=let-alone@let-alone-with(u_yoqda_tursin) , | O2 qisqacha_mazmunini=synopsis | V2 oʻqishga=read+for [ ham=even:ham ] | S vaqtim=time+my | V yoʻq=none>have+not .
      also:
        - O2 V2 S V , X
        - butun ssenariy u yoqda tursin, qisqacha mazmunini ham oʻqishga vaqtim yoʻq.
    even-less-likely.3:
      say: X sohil_boʻyidagi=waterfront+on uy=house u_yoqda_tursin=let-alone@let-alone-with(u_yoqda_tursin) , | O shahar_chetidagi=suburban kvartiraga=apartment+to [ ham=even:ham ] | V qurbimiz_yetmaydi=afford+not+we .
      also: O V , X
      not: uy u_yoqda_tursin > u_yoqda_tursin uy @word-after-noun(u_yoqda_tursin) / uy u_yoqda_tursa / uy u_yoqqa_tursin @fixed-expression(u_yoqda_tursin)
    even-less-likely.4:
      say: X havaskor=amateur u_yoqda_tursin=let-alone@let-alone-with(u_yoqda_tursin) , | S [ hatto=even ] mutaxassis=professional-noun [ ham=even:ham ] | M bunday=such:bunday aniqlik=precision bilan=with | V ishlay=work olmasdi=can+not .
      also: X , M S V / M X , S V / S M V , X
    even-less-likely.5:
      say: S [ u=he ] | M2 kechirib_boʻlmas=inexcusable xatti-harakati=behavior+his uchun=for | V2 uzr_soʻrash=apologize:uzr_soʻramoq+VERBAL_NOUN | L2 u_yoqda_tursin=let-alone@let-alone-with(u_yoqda_tursin) , | T hech_qachon=never | O pushaymonlik=remorse [ ham=even:ham ] | V bildirmadi=express+not+PAST>show .
      also: M2 V2 L2 , S T O V / S T O V , M2 V2 L2
      not: uzr_soʻrash > uzr_soʻradi / uzr_soʻrab / uzr_soʻrasa @verb-form-before(u_yoqda_tursin,VERBAL_NOUN)
    correcting-an-impression.1:
      say: S qishloq_odamlari=villager+PLURAL | V2 dushmanlik_qilish=hostile:dushmanlik_qilmoq | L2 u_yoqda_tursin=let-alone>far-from , | L [ aksincha=far-from:aksincha@far-from-with(aksincha) ] , | O bizni=we+ACCUSATIVE | P [ oʻz=own>their ] dasturxoniga=meal:dasturxon+to>meal+share | V taklif_qilishdi=invite+PAST .
      also: (S V2 L2 , L , / V2 L2 , L , S) (O P) V
      not: dushmanlik_qilish > dushmanlik_qildi / dushmanlik_qilib / dushmanlik_qilsa @verb-form-before(u_yoqda_tursin,VERBAL_NOUN)
    correcting-an-impression.2:
      say: S bu=this uzuk=ring | M narxidan=price+than>financial [ koʻra=than@not-so-much-with(-dan_koʻra_koʻproq) ] | Mb [ koʻproq=more ] xotira=memory-recollection>sentimental sifatida=as:sifatida | C qadrli=precious:qadrli>value .
    correcting-an-impression.3:
      say: S bu=this byurokratik=bureaucratic tartiblar=procedure+PLURAL | O vaqtni=time | V tejamaydi=save-economize+not , | L2 aksincha=far-from:aksincha@far-from-with(aksincha) , | O2 ishimizni=work-noun+our | M2 nihoyatda=enormously | V2 murakkablashtiradi=complicate .
      clauses: 2=main
      also: S O V , L2 , M2 O2 V2
      not: aksincha > aksini / aksining / qaramay @far-from-with(aksincha)
    correcting-an-impression.4:
      say: S [ uning=her ] muvaffaqiyati=success | M omaddan=luck+than koʻra=than@not-so-much-with(-dan_koʻra_koʻproq) | C [ koʻproq=more ] halol=conscientious:halol mehnat=work-noun:mehnat samarasi=result:samara>come .
      not: omaddan koʻra > koʻra omaddan @word-after-noun(koʻra) / omad koʻra / omadni koʻra @postposition-takes-case(koʻra,ABLATIVE)
    correcting-an-impression.5:
      say: S kitobingiz=book+your | C [ aslo=anything-but ] yuzaki=superficial emas=not , | L2 aksincha=far-from:aksincha@far-from-with(aksincha) , | M2 adolatsizlik=injustice haqida=about | O2 chuqur=profound savollarni=question+PLURAL | V2 oʻrtaga_tashlaydi=raise-question:oʻrtaga_tashlamoq .
      clauses: 2=main
    story.1:
      say: T birinchi=first ommaviy=public maʼruzasidan=lecture+her oldin=before | S Nina=nina | V2 uxlash=sleep | L2 u_yoqda_tursin=let-alone , | X hatto=even | V dam_ola=relax olmasdi=can+not .
    story.2:
      say: S men=i | M gapirishdan=speak koʻra=than | Mb koʻproq=more>much | O anavi=that:anavi gʻalati=eccentric professorning=professor+GENITIVE savollaridan=question+PLURAL | V qoʻrqaman=fear-verb>afraid .
    story.3:
      say: X@comment-first aksiga_olib=dismay:aksiga_olib , | S professor=professor | T butun=whole maʼruza=lecture davomida=throughout:davomida | V qovoq_solib_oʻtirdi=frown+PAST , | T2 keyin=then | O2 qoʻlini=hand+his | V2 koʻtardi=raise+PAST .
      clauses: 2=main
    story.4:
      say: S u=he | O2 Ninaning=nina+GENITIVE>her tadqiqotini=research | V2 tanqid_qilish=criticize | L2 u_yoqda_tursin=let-alone>far-from , | O uni=it | C teran=insightful deb=QUOTATIVE | V atadi=call-name+PAST | L3 va=and | O3 hamkorlik_qilishni=collaborate | V3 taklif_qildi=offer+PAST .
      clauses: 3=main
    story.5:
      say: S u=he | X faqat=only | O2 koʻzoynagini=glasses+his | P2 poyezdda=train+in | V2 qoldirgani=leave-behind | L2 uchun=because:uchun | V qovoq_solib_oʻtirgan=frown ekan=EVIDENTIAL .
  questions:
    - Professor nimani taklif qildi? | Nina bilan birga ishlashni. | Maʼruzasini nashr qilishni. | Xatolarini tuzatishni.
    - Professor nega qovoq solib oʻtirgan ekan? | Koʻzoynagi yonida yoʻq ekan. | Yaxshi eshitmayotgan ekan. | Boshi ogʻriyotgan ekan.
