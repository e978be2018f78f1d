understatement:
  title: Pardali gap
  patterns:
    double-negative:
      name: Aksini inkor qilib tasdiqlash
      shape:
        - S C+siz emas
        - S …dan xoli emas
        - V+mayman deya olmayman
      notes: double-negative understatement-with(xoli_emas)
      forms:
        - imkonsiz → imkonsiz emas
        - bexabar → bexabar emasmiz
    dry-irony:
      name: Bosiq kinoya bilan gapirish
      shape:
        - O+ni C deb boʻlmaydi
        - O+ni C deyish qiyin
      notes: understatement-with(deb_boʻlmaydi) understatement-with(deyish_qiyin)
  sentences:
    double-negative.1:
      say: T2 yilning=year+GENITIVE bu=this paytida=time:payt+at | S2 narxlarning=price+PLURAL+GENITIVE | V2 oʻzgarib_turishi=fluctuate+VERBAL_NOUN | C gʻayrioddiy=unusual [ hol=case:hol ] emas=not@double-negative .
      clauses: 2=S
      also: S2 T2 V2 C / S2 V2 T2 C
      not: emas > yoʻq @word-for-this-sense(emas,yoʻq) / emasman @word-not-needed(-man) / na @negation-with(emas)
    double-negative.2:
      say: S taklifingiz=proposal+your | C afzalliklardan=advantage+PLURAL>merit xoli=without:xoli emas=not@double-negative , | L2 lekin=but | E2 [ unga=it+DATIVE ] | S2 realroq=realistic+more budjet=budget | V2 kerak=need .
      clauses: 2=main
      not: afzalliklardan > afzalliklar / afzalliklarga / afzalliklarni @postposition-takes-case(xoli,ABLATIVE)
    double-negative.3:
      say: S ikki=two oila=family oʻrtasidagi=between:oʻrtasida yarashuv=reconciliation | T [ hatto=even ] hozir=now ham=even:ham | C imkonsiz=impossible emas=not@double-negative .
      also: T S C
    double-negative.4:
      say: S [ men=i ] | O2 talabalik=student yillarimni=year+PLURAL+my | V2 sogʻinmayman=nostalgia:sogʻinmoq+not>feel+nostalgia | V deya=say:demoq olmayman=can+not@double-negative .
      clauses: 2=O
    double-negative.5:
      say: S [ biz=we ] | M bunday=such:bunday mashaqqatli=arduous safarning=journey+GENITIVE xavflaridan=risk+PLURAL+from | C bexabar=unaware emasmiz=not+be@double-negative .
      also: M S C
      not: bexabar emasmiz > bexabarmiz emas @person-ending-on(emas) / emasmiz bexabar @negation-after-denied / bexabar yoʻqmiz @word-for-this-sense(emas,yoʻq)
    dry-irony.1:
      say: T2 bir=one haftada=week+in | O2 uchta=three soyabon=umbrella | V2 yoʻqotishni=lose+VERBAL_NOUN | C bexato=infallible xotiraning=memory+GENITIVE isboti=proof | V deb=say:demoq>hardly-ironic boʻlmaydi=be+not@understatement-with(deb_boʻlmaydi) .
      clauses: 2=O
      not: deb boʻlmaydi > boʻlmaydi deb / demoq boʻlmaydi / deydi boʻlmaydi @fixed-expression(deb_boʻlmaydi)
    dry-irony.2:
      say: O aeroport=airport bilan=with>and katta_yoʻl=highway orasidagi=between mehmonxonamizni=hotel+our | X [ aslo=anything-but ] | C sokin=tranquil | V deb=say:demoq boʻlmasdi=be+not+PAST@understatement-with(deb_boʻlmaydi) .
      also: katta yoʻl bilan aeroport orasidagi mehmonxonamizni aslo sokin deb boʻlmasdi.
      not: boʻlmasdi > boʻlardi @negative-concord(aslo) / boʻlmasdik / boʻlmasdim @impersonal-no-subject
    dry-irony.3:
      say: M xabaringga=message+your qaraganda=judging-by , | S qisqalik=brevity | C [ sening=your ] eng=most>great-degree kuchli_tomoning=strong-point emas=not , | X@particle-last(shekilli) [ shekilli=seem:shekilli>exactly@understatement-with(shekilli) ] .
      also:
        - S , M , C , X
        - sening xabaringga qaraganda, qisqalik eng kuchli tomoning emas, shekilli.
    dry-irony.4:
      say: O2 ikkita=two sabzi=carrot va=and [ bitta=one ] sovuq=cold kartoshkani=potato | C2 dabdabali=opulent kechki_ovqat=dinner | V2 deyish=say:demoq>be | C qiyin=difficult>hardly-ironic@understatement-with(deyish_qiyin) .
      clauses: 2=S
      not: deyish > deydi / degan / desa @fixed-expression(deyish_qiyin)
    dry-irony.5:
      say: O [ uning=her ] texnik=technical atamalarga=jargon:atama toʻla=full izohini=explanation | E yangi=new boshlovchi=beginner uchun=for | X [ aslo=anything-but ] | C foydali=helpful | V deb=say:demoq boʻlmasdi=be+not+PAST@understatement-with(deb_boʻlmaydi) .
      also: E O X C V / O X E C V
    story.1:
      say: T bir_necha=several soatlik=hour sermashaqqat=painstaking mehnatdan=work-noun:mehnat keyin=after | S Omar=omar | R Saraning=sara+GENITIVE oldiga=in-front | O qop-qora=black+completely tugʻilgan_kun=birthday tortini=cake | V qoʻydi=put+PAST>serve .
    story.2:
      say: O buni=this>it | C shoh_asar=masterpiece | V deb=say:demoq>hardly-ironic boʻlmaydi=be+not , | L2 lekin=but | S2 oʻrtasi=middle | C2 butunlay=entirely bemaza=flavor:maza+without ham=EMPHASIS emas=not .
      clauses: 2=main
    story.3:
      say: S dargʻazab=indignant Omar=omar | O2 bir=one tilim=slice | V2 kesishga=cut | V urindi=try+PAST | L3 va=and | S3 pichoq=knife | V3 sinib_ketdi=break-intransitive+PAST .
      clauses: 2=O 3=main
    story.4:
      say: T shunda=then:shunda | S Tom=tom | S2 Sara=sara | T2 bir=one hafta=week oldin=before>beforehand | V2@relative-before-noun buyurtma_qilgan=order+RELATIVE | M benuqson=impeccable tort=cake bilan=with | V yetib_keldi=arrive+PAST .
      clauses: 2=in-M
    story.5:
      say: T oʻn=ten yillik=year turmushdan=marriage keyin=after , | X@aside-after-phrase azizim=dear+my , | S bu=this falokat=calamity | C unchalik=wholly:unchalik ham=EMPHASIS kutilmagan=unexpected hol=case:hol emas=not | V edi=be+PAST .
  questions:
    - Omar bir tilim kesishga uringanda nima boʻldi? | Pichoq sinib ketdi. | Likop tushib ketdi. | U barmogʻini kesib oldi.
    - Tom nega tort olib keldi? | Sara buyurtma qilgan edi. | Omar yordam soʻragan edi. | Tort restoranda ortib qolgan edi.

speeches:
  title: Nutqlar
  patterns:
    rhetorical-question:
      name: Javob talab qilmaydigan savol berish
      shape:
        - kim V+magan ?
        - …dan nima foyda ?
        - nahotki S V+sa ?
      notes: rhetorical-question verb-form-after(nahotki,CONDITIONAL)
      forms: ishonmoq → nahotki ishonsangiz
    balanced-opposites:
      name: Ikki zid fikrni muvozanatda berish
      shape:
        - S M V , ammo M V
        - S C , S esa C
        - … emas , … V
      notes: parallel-halves whereas-with(esa) contrast-with(ammo)
  sentences:
    rhetorical-question.1:
      say: P oramizda=among+we | S kim=who@rhetorical-question | O qiyin=difficult vazifani=task keyinga_qoldirish=postpone vasvasasiga=temptation+to | T [ hech_qachon=never ] | V berilmagan=succumb+not ?
      also: P (S O T) V
      not: vasvasasiga > vasvasasini / vasvasasidan / vasvasasining @verb-takes-case(berilmoq,DATIVE)
    rhetorical-question.2:
      say: L2 [ agar=if ] | V3@relative-before-noun meros_qilib_olgan=inherit+RELATIVE | O2 hamma_narsamizni=everything+our | V2 sovursak=squander+if+we , | S kelajak_avlod=posterity | M [ biz=we ] haqimizda=about | O nima=what@rhetorical-question | V [ deb=QUOTATIVE ] oʻylaydi=think ?
      clauses: 3=in-O2
      also: L2 V3 O2 V2 , M S O V / S M O V , L2 V3 O2 V2
    rhetorical-question.3:
      say: O3 ishni=work-noun | V3@relative-before-noun oxiriga_yetkazadigan=finish:oxiriga_yetkazmoq+RELATIVE | S2 tirishqoqlik=tenacity | V2 boʻlmasa=be+not+if>without , | M katta=great-degree isteʼdoddan=talent+from | C@focus-last nima=what@rhetorical-question foyda=use-benefit ?
      clauses: 3=in-S2
      also: M C , O3 V3 S2 V2
      not: isteʼdoddan > isteʼdodni / isteʼdod / isteʼdodning @source-case(ABLATIVE)
    rhetorical-question.4:
      say: S [ men=i ] | O2 bunday=such:bunday shafqatsiz=callous:shafqatsiz xatti-harakatni=behavior | V2 maʼqullab=condone+CONVERB [ turib=DURATIVE ] , | X [ yana=again>nevertheless ] | M qanday_qilib=how:qanday_qilib@rhetorical-question | O oʻzimni=self | C shifokor=doctor deb=QUOTATIVE | V atay=call-name olaman=can ?
      also: S O2 V2 , (X M O) C V / (S M) O2 V2 , (X O) C V / O2 V2 , S (X M O) C V
    rhetorical-question.5:
      say: X@question-particle-first(nahotki) nahotki=really:nahotki@rhetorical-question | S [ sizlar=you-plural ] | S2 toza=clean suv=water [ ham=also ] | M2 boshqalari=other kabi=like-similar | C2 shunchaki=simply>only [ bir=INDEFINITE ] tovar=commodity | V2 ekaniga=be+that-clause | V ishonsangiz=believe+CONDITIONAL ?
      clauses: 2=O
      also: S X S2 M2 C2 V2 V / S S2 M2 C2 V2 X V
      not: ekaniga > ekanini / ekanidan / ekani @verb-takes-case(ishonmoq,DATIVE)
    balanced-opposites.1:
      say: S ishonch=trust-noun | T [ koʻp=many ] yillar=year+PLURAL davomida=during:davomida | V qozoniladi=win:qozonmoq+PASSIVE>build , | L2 [ ammo=but:ammo ] | T2 soniyalar=second-time+PLURAL ichida=within>in | V2 yoʻqotiladi=lose+PASSIVE@parallel-halves .
      clauses: 2=main
      not: yoʻqotiladi > yoʻqotadi @passive-with(-il) / yoʻqotilmoq / yoʻqotilish @parallel-halves
    balanced-opposites.2:
      say: S shuhrat=fame | C shovqinli=noisy>loud va=and oʻtkinchi=ephemeral , | S2 haqiqiy=genuine doʻstlik=friendship | L2 esa=whereas@parallel-halves | C2 sokin=quiet:sokin va=and bardavom=lasting .
      clauses: 2=main
      also:
        - S2 C2 , S L2 C
        - shuhrat oʻtkinchi va shovqinli, haqiqiy doʻstlik esa bardavom va sokin.
        - shuhrat oʻtkinchi va shovqinli, haqiqiy doʻstlik esa sokin va bardavom.
        - shuhrat shovqinli va oʻtkinchi, haqiqiy doʻstlik esa bardavom va sokin.
      not: haqiqiy doʻstlik esa > esa haqiqiy doʻstlik / haqiqiy esa doʻstlik @linker-after-subject / haqiqiy doʻstlikni esa @subject-case(NOMINATIVE)
    balanced-opposites.3:
      say: S [ biz=we ] | O2 oʻtmishdan=past-noun+from | V2 nolish=lament | L2 uchun=so-that emas=not , | L3 [ balki=but-rather ] | O3 kelajakka=future+for | V3 tayyorlanish=prepare:tayyorlanmoq | L3b uchun=so-that@parallel-halves | V keldik=come+PAST .
      also: S O3 V3 L3b V , O2 V2 L2
      not: emas > yoʻq @word-for-this-sense(emas,yoʻq) / emasmiz @word-not-needed(-miz) / na @negation-with(emas)
    balanced-opposites.4:
      say: S [ men=i ] | P yolgʻizlikda=solitude+in | O oʻzimni=self , | Pb odamlar=people orasida=among>companionship | L [ esa=whereas>and@parallel-halves ] | Ob boshqalarni=other+PLURAL | V tushunishni=understand oʻrgandim=learn+PAST .
      also: S P O V , Pb L Ob / P S O , Pb L Ob V
    balanced-opposites.5:
      say: M har_bir=every yangi=new doʻst=friend bilan=with | S qaygʻularimiz=sorrow+PLURAL+our | V kamayadi=diminish , | S2 quvonchlarimiz=joy+PLURAL+our | L2 [ esa=whereas>and ] | V2 koʻpayadi=multiply@parallel-halves .
      clauses: 2=main
      also: M S2 V2 , S L2 V
    story.1:
      say: S shahar=town | O tashlandiq=derelict eski=old koʻprikni=bridge | V buzishni=demolish rejalashtirgan=plan-verb edi=PAST , | L2 shuning_uchun=so | S2 janob_Silva=mr-silva | V3 gapirish=speak | L3 uchun=so-that | V2 oʻrnidan_turdi=stand-up+PAST .
      clauses: 2=main 3=under-2
    story.2:
      say: S qaysi_biringiz=which+you-plural | T bolaligingizda=child+your+in | P oʻsha=that koʻprikdan=bridge+from | O baliq_ovlashni=fish-verb | V oʻrganmagansiz=learn+not ?
    story.3:
      say: T yoshligimizda=youth+our+in | S u=it | O bizni=we | V suyagan=support:suyamoq+PAST , | T2 keksaligida=old-age+its+in | L2 esa=whereas>and | S2 biz=we | O2 uni=it | V2 suyashimiz=support:suyamoq kerak=must .
      clauses: 2=main
    story.4:
      say: T gulduros=resounding qarsaklardan=applause keyin=after | S kimdir=someone | S2 taʼmirni=repair-noun rejalashtirish=plan-verb | T2 qancha=how-much>how-long | V2 vaqt_olishini=take-time | V soʻradi=ask+PAST .
      clauses: 2=O
    story.5:
      say: S janob_Silva=mr-silva | P sumkasidan=bag+his+from | T2 yigirma=twenty yil=year oldin=ago>earlier | V2@relative-before-noun tugatib_qoʻygan=finish+RELATIVE | O puxta=meticulous:puxta chizmalarini=technical-drawing+PLURAL | V oldi=take+PAST .
      clauses: 2=in-O
  questions:
    - Janob Silva tinglovchilarga nimani eslatdi? | Baliq ovlashni oʻrganganlarini. | Maktabga piyoda borganlarini. | Katta toshqinni.
    - Uning sumkasida nima bor edi? | Taʼmir chizmalari. | Rafiqasining suratlari. | Koʻprikdan olingan tosh.

contracts:
  title: Shartnomalar
  patterns:
    rights-and-duties:
      name: Huquq va majburiyatlarni bayon qilish
      shape:
        - S V+ishga haqli
        - S V+ishga majbur
        - S V+ishi shart
        - S V+ish huquqiga ega
      notes: formal-right-with(haqli) formal-duty-with(majbur) formal-duty-with(shart)
    remote-condition:
      name: Ehtimoli kam holatni nazarda tutish
      shape:
        - basharti S V+sa , S V
        - S V+gan taqdirda S V
      notes: remote-condition-with(basharti) remote-condition-with(-gan_taqdirda)
      forms:
        - bajarmoq → bajarmagan taqdirda
        - qaytarmoq → basharti qaytarmasangiz
  sentences:
    rights-and-duties.1:
      say: S ijarachi=tenant | O bogʻdan=garden+ABLATIVE foydalanishga=use+DATIVE | C haqli=entitled@formal-right-with(haqli) | L2 va=and | O2 [ uni=it ] | V2 parvarishlashga=maintain:parvarishlamoq+DATIVE majbur=obliged@formal-duty-with(majbur) .
      clauses: 2=main
      not: foydalanishga > foydalanishni / foydalanadi / foydalanmoq @verb-takes-case(haqli,DATIVE)
    rights-and-duties.2:
      say: S barcha=all xodimlar=employee+PLURAL | O laboratoriyaning=laboratory+GENITIVE qatʼiy=stringent xavfsizlik=safety qoidalariga=rule+PLURAL+to | V rioya_qilishi=adhere shart=must:shart>require@formal-duty-with(shart) .
      also: O S V
      not: rioya_qilishi > rioya_qiladi / rioya_qilib @verb-form-before(shart,VERBAL_NOUN) / rioya_qilishim @verb-agrees
    rights-and-duties.3:
      say: P shartnomada=contract+in | S2 [ biz=we ] | O2 har_bir=every hisob-fakturani=invoice | T2 oʻttiz=thirty kun=day ichida=within | V2 toʻlashimiz=pay lozimligi=must:lozim+that-clause@formal-duty-with(lozim) | V belgilangan=stipulate+PASSIVE .
      clauses: 2=S
      also: P S2 T2 O2 V2 V / S2 (O2 T2) V2 P V
    rights-and-duties.4:
      say: M yagona=sole merosxoʻr=beneficiary sifatida=as:sifatida | S [ siz=you ] | O2 merosni=inheritance | V2 qabul_qilish=accept yoki=or rad_etish=reject>refuse | O huquqiga=right-entitlement+DATIVE@formal-right-with(huquqiga_ega) | V egasiz=have .
      clauses: 2=in-O
      also:
        - S M O2 V2 O V
        - yagona merosxoʻr sifatida siz merosni rad etish yoki qabul qilish huquqiga egasiz.
      not: huquqiga > huquqini / huquqi / huquqidan @verb-takes-case(ega,DATIVE)
    rights-and-duties.5:
      say: S har_bir=every ishtirokchi=participant | O anonimlik=anonymity huquqiga=right-entitlement+DATIVE | V ega=have@formal-right-with(huquqiga_ega) , | S2 tadqiqotchilar=researcher+PLURAL | L2 [ esa=whereas ] | O2 uni=it>right-entitlement | V2 himoya_qilishga=protect+DATIVE majbur=obliged>duty@formal-duty-with(majbur) .
      clauses: 2=main
      also: S O V , O2 L2 S2 V2
    remote-condition.1:
      say: S2 taraflardan=party-contract+PLURAL biri=one>any | O2 [ oʻz=own>its ] shartnomaviy=contractual majburiyatlarini=obligation+PLURAL | V2 bajarmagan=fulfill+fail-to | L2 taqdirda=if:taqdirda@remote-condition-with(-gan_taqdirda) , | S kelishuv=agreement | T darhol=immediately | V bekor_boʻladi=end-verb:bekor_boʻlmoq .
      also: S S2 O2 V2 L2 T V
      not: bajarmagan > bajarmadi / bajarmaydi / bajarmay @verb-form-before(taqdirda,PARTICIPLE)
    remote-condition.2:
      say: L2 [ basharti=if:basharti@remote-condition-with(basharti) ] | S2 [ siz=you ] | O2 kreditni=loan | T2 oʻz_vaqtida=on-time | V2 qaytarmasangiz=repay+fail-to+if , | S qoʻshimcha=additional foiz=interest-money | V hisoblanadi=accrue .
      also: (L2 S2) (O2 T2) V2 , S V
      not: qaytarmasangiz > qaytarmaysiz / qaytarmaslik @verb-form-after(basharti,CONDITIONAL) / qaytarmasa @verb-agrees
    remote-condition.3:
      say: M2 kutilmaganda=unexpected>unlikely | S2 nizo=dispute | V2 yuzaga_kelgan=arise>case | L2 taqdirda=if:taqdirda>case@remote-condition-with(-gan_taqdirda) , | S mustaqil=independent mutaxassis=expert | V vositachilik_qiladi=mediate .
      also: S M2 S2 V2 L2 V / S2 M2 V2 L2 , S V
      not: yuzaga_kelgan taqdirda > taqdirda yuzaga_kelgan @linker-last / yuzaga_keldi taqdirda / yuzaga_kelib taqdirda @verb-form-before(taqdirda,PARTICIPLE)
    remote-condition.4:
      say: L2 [ basharti=if:basharti@remote-condition-with(basharti) ] | O2 kartinaning=painting+GENITIVE haqiqiyligiga=authenticity+to | S2 [ biror=any:biror ] shubha=doubt-noun | V2 tugʻilsa=arise:tugʻilmoq+if , | S [ biz=we ] | O pulini=money+its>price | M toʻliq=entirely:toʻliq>whole | V qaytaramiz=refund-verb:qaytarmoq .
      also: L2 O2 S2 V2 , S M O V / S , L2 O2 S2 V2 , O M V
    remote-condition.5:
      say: S xaridorlar=buyer+PLURAL | O2 bitimdan=agreement:bitim+from>sale | V2 voz_kechgan=withdraw:voz_kechmoq | L2 taqdirda=if:taqdirda@remote-condition-with(-gan_taqdirda) , | O zakalatidan=deposit+their | M butkul=irrevocably | V mahrum_boʻladi=forfeit .
      also: (S O2 V2 L2 , / O2 V2 L2 , S) (O M) V
    story.1:
      say: S janob_Silva=mr-silva | O2 mushugini=cat+his | P2 Mianikida=mia+at | V2 qoldirishdan=leave-behind | L2 oldin=before | R unga=she+to | O batafsil=detailed shartnoma=contract | V uzatdi=hand-verb+PAST .
    story.2:
      say: S mushuk=cat | O divandan=sofa foydalanishga=use | C haqli=entitled , | S2 siz=you | L2 esa=whereas>and | T2 soat=oclock beshda=five+at | O2 nonushta=breakfast | V2 berishga=give>serve majbursiz=obliged+be .
      clauses: 2=main
    story.3:
      say: V2 uygʻonmagan=wake-up+fail-to | L2 taqdiringizda=if:taqdirda+you , | S mushuk=cat | O oʻz=own>its shikoyatini=grievance | M kechiktirmay=delay+without | V bildiradi=express .
    story.4:
      say: S Mia=mia | M qunt_bilan=diligently | V itoat_qildi=obey:itoat_qilmoq+PAST | L2 va=and | T2 butun=whole hafta=week davomida=for-duration | T2b biror_marta_ham=never:biror_marta_ham | V2 kechikmadi=late+not+PAST .
      clauses: 2=main
    story.5:
      say: S2 janob_Silva=mr-silva | V2 qaytganida=return+when-link | S Mianing=mia+GENITIVE>her hayratda=astonished qolgan=remain mijozlari=client+PLURAL | R undan=he+from | O3 shartnomani=contract | V3 uzaytirishni=prolong:uzaytirmoq | V yalinib=beg soʻrashdi=ask+PAST .
      clauses: 3=O
  questions:
    - Shartnoma Miadan nimani talab qilardi? | Soat beshda nonushta berishni. | Bogʻni sugʻorishni. | Har oqshom qoʻngʻiroq qilishni.
    - Mijozlar nega shartnoma uzaytirilishini istashdi? | Mia nihoyat kechikmay qoʻygan edi. | Mia narxlarini tushirgan edi. | Ularga mushuk bilan oʻynash yoqardi.

research:
  title: Tadqiqot
  patterns:
    to-what-extent:
      name: Fikr qay darajada toʻgʻriligini aytish
      shape:
        - S qay darajada V+ishini V
        - qay darajada V+sa , shu darajada C
      notes: extent-with(qay_darajada) fixed-pair(qay_darajada,shu_darajada) content-before-verb
    denying-an-inference:
      name: Shoshma-shosharlik bilan chiqarilgan xulosani rad etish
      shape:
        - S … degani emas
        - bundan … degan xulosa kelib chiqmaydi
      notes: deny-inference-with(degani_emas) deny-inference-with(kelib_chiqmaydi)
  sentences:
    to-what-extent.1:
      say: S tadqiqot=study-noun | S2 uyqu=sleep-noun yetishmovchiligi=lack-noun | O2 aqliy=cognitive qobiliyatga=ability+to | M2 qay=which:qay darajada=extent@extent-with(qay_darajada) | V2 taʼsir_qilishini=affect | V oʻrganadi=study:oʻrganmoq>examine .
      clauses: 2=O
      also:
        - S S2 M2 O2 V2 V
        - S2 (O2 M2) V2 S V
      not: darajada > daraja / darajani / darajaning @fixed-expression(qay_darajada)
    to-what-extent.2:
      say: S [ biz=we ] | S2 shovqin=noise | O2 kitlar=whale+PLURAL oʻrtasidagi=between:oʻrtasida muloqotga=communication+to | M2 qay=which:qay darajada=extent@extent-with(qay_darajada) | V2 xalaqit_berishini=hinder | T hali=yet | V bilmaymiz=know+not .
      clauses: 2=O
      also: S S2 (O2 M2) V2 T V / (S T) S2 (O2 M2) V2 V / S2 (O2 M2) V2 (S T) V
      not: xalaqit_berishini > xalaqit_berishi / xalaqit_berishiga / xalaqit_bermoq @object-case(ACCUSATIVE)
    to-what-extent.3:
      say: O2 farazni=hypothesis | M2 qay=which:qay darajada=extent@extent-with(qay_darajada) | V2 sinash=test-verb mumkin=can:mumkin boʻlsa=CONDITIONAL , | S [ u=it ] | M [ faqat=only ] shu=that:shu darajada=extent | C foydali=useful .
      also: farazni sinash qay darajada mumkin boʻlsa, u faqat shu darajada foydali.
    to-what-extent.4:
      say: S [ men=i ] | S2 [ oʻzimning=own+my ] qotib_qolgan_qarashlarim=preconception+PLURAL+my | O2 natijalarni=result+PLURAL | M2 qay=which:qay darajada=degree@extent-with(qay_darajada) | V2 buzib_koʻrsatishi=skew mumkinligini=can:mumkin | V yetarlicha_baholamagan=underestimate:yetarlicha_baholamaslik edim=PAST_PERFECT .
      clauses: 2=O
      also: S S2 M2 O2 V2 V / S2 (O2 M2) V2 S V
    to-what-extent.5:
      say: S prognozlaringizning=forecast:prognoz+PLURAL+your aniqligi=accuracy | O mahalliy=local meteorologik=meteorological maʼlumotlarga=data+to | M qay=which:qay darajada=extent@extent-with(qay_darajada) | V bogʻliq=depend ?
      also: S M O V
      not: maʼlumotlarga > maʼlumotlardan / maʼlumotlarni / maʼlumotlarda @verb-takes-case(bogʻliq,DATIVE)
    denying-an-inference.1:
      say: S ikki=two narsa=thing oʻrtasidagi=between:oʻrtasida bogʻliqlik=correlation | S2 biri=one | O2 ikkinchisiga=second+to>other | V2 sabab_boʻladi=cause | V degani=mean:degani emas=not@deny-inference-with(degani_emas) .
      clauses: 2=O
      not: degani emas > degani yoʻq @word-for-this-sense(emas,yoʻq) / emas degani @negation-after-denied / deydi emas @fixed-expression(degani_emas)
    denying-an-inference.2:
      say: S2 atoqli=eminent professorning=professor+GENITIVE | O2 [ biror=any:biror ] nazariyani=theory | V2 qoʻllab-quvvatlashi=support | X [ hali=yet ] | S3 u=it | C3 toʻgʻri=correct | V degani=mean:degani emas=not@deny-inference-with(degani_emas) .
      clauses: 2=S 3=O
      also: O2 S2 V2 X S3 C3 V
      not: qoʻllab-quvvatlashi > qoʻllab-quvvatlaydi / qoʻllab-quvvatlash @subject-as-owner / qoʻllab-quvvatlashini @subject-case(NOMINATIVE)
    denying-an-inference.3:
      say: S oʻzgarish=change-noun | M deyarli=almost | V sezilmaydi=imperceptible+be , | L2 lekin=but | M2 bundan=this+from>follow-logically | O3 uni=it | V3 eʼtiborsiz_qoldirishimiz=ignore+we mumkin=can:mumkin | L3 degan=that-clause:degan | S2 xulosa=conclude:xulosa>follow-logically | V2 kelib_chiqmaydi=follow-logically+not@deny-inference-with(kelib_chiqmaydi) .
      clauses: 2=main 3=in-S2
      also: S M V , L2 O3 V3 L3 S2 M2 V2
    denying-an-inference.4:
      say: S2 bu=this qadimiy_buyumlarning=artifact+PLURAL+GENITIVE | P2 shu_yerdan=here:shu_yerda+from | V2 topilishi=find+PASSIVE | S3 [ ularning=they+GENITIVE ] | P3 shu_yerda=here:shu_yerda | V3 yasalganini=make:yasamoq+PASSIVE+that-clause | V isbotlamaydi=prove+not@deny-inference-with(isbotlamaydi) .
      clauses: 2=S 3=O
      also: P2 S2 V2 S3 P3 V3 V
      not: yasalganini > yasaldi / yasalgan @subject-as-owner / yasalgani @object-case(ACCUSATIVE)
    denying-an-inference.5:
      say: M bunday=such:bunday arzimas=meager dalillardan=evidence+from | S2 bu=this oziq-ovqat_qoʻshimchasi=food-additive | C2 zararsiz=harmless | L2@quotative-after-quote(deb) deb=that-clause | V xulosa_qilib=conclude boʻlmaydi=be+not>can+not+one-general@deny-inference-with(xulosa_qilib_boʻlmaydi) .
      clauses: 2=O
      also: S2 C2 L2 M V
    story.1:
      say: S Nina=nina | S2 rang=color | O2 asalarilarning=bee+PLURAL xatti-harakatiga=behavior | M2 qay=which:qay darajada=extent | V2 taʼsir_koʻrsatishini=influence-verb | V oʻlchayotgan=measure edi=PAST .
      clauses: 2=O
    story.2:
      say: S natijalari=result+PLURAL+her | C aniq-ravshan=unequivocal | V koʻrinardi=seem+PAST , | L2 chunki=because | S2 deyarli=almost har_bir=every asalari=bee | P2 Saraning=sara+GENITIVE panjarasi=fence yonidagi=next-to koʻk=blue gullarga=flower+PLURAL+to | V2 uchib_borardi=fly+PAST .
    story.3:
      say: S2 ularning=they | P2 oʻsha_yerda=there:oʻsha_yerda | V2 yigʻilishi=gather | O3 koʻk=blue rangni=color | V3 afzal_koʻrishini=prefer+that-clause | V isbotlamaydi=prove+not .
      clauses: 2=S 3=O
    story.4:
      say: X@comment-first maʼlum_boʻlishicha=turn-out:maʼlum_boʻlmoq , | S Saraning=sara+GENITIVE kichkina=small:kichkina qizi=daughter | R asalarilarga=bee+PLURAL+to | M yashirincha=secretly>surreptitiously | O shakarli=sugar suv=water | V berib_yurgan=give>serve ekan=EVIDENTIAL .
    story.5:
      say: S Nina=nina | O metodologiyasini=methodology+her | V qayta_koʻrib_chiqdi=revise+PAST | L2 va=and | P2 nashr_qilingan=publish maqolasida=article+in | R2 eng=most yosh=young hamkasbiga=colleague+her+to | V2 rahmat_aytdi=thank+PAST .
      clauses: 2=main
  questions:
    - Asalarilar nega panjara yonida yigʻilardi? | Bir bola ularga shakarli suv berardi. | Ular koʻk gullarni afzal koʻrardi. | U yerda shamol yoʻq edi.
    - Nina maqolasida kimga rahmat aytdi? | Saraning qiziga. | Oʻz professoriga. | Janob Silvaga.

diplomacy:
  title: Diplomatiya
  patterns:
    softened-disagreement:
      name: Muloyim eʼtiroz bildirish
      shape:
        - … , ammo S V+masmikan ?
        - … , ammo S V+gandek
      notes: soften-with(-mikan) soften-with(balki) seeming-with(-dek)
      forms:
        - bermoq → bermasmikan
        - asoslamoq → asoslamayotgandek
    tactful-refusal:
      name: Andisha bilan rad etish
      shape:
        - V+sa-da , afsuski , V+ishga majburman
        - afsuski , V+ish imkonimiz yoʻq
      notes: tactful-refusal-with(afsuski) although-with(-sa-da)
      forms:
        - qadrlamoq → qadrlasam-da
        - boʻlmoq → boʻlmasak-da
  sentences:
    softened-disagreement.1:
      say: X aybga_buyurmaysiz-u=with-all-due-respect , | S2 bu=this taktika=tactic | O2 biroz=somewhat:biroz teskari_natija=counterproductive:teskari_natija | V2 bermasmikan=give+whether>may+whether@soften-with(-mikan) | L2@quotative-after-quote(deb) deb=QUOTATIVE | V oʻylayapman=think+i>wonder+i .
      clauses: 2=O
      also: X , S2 O2 V2 ~L2 ~V
      not: bermasmikan > bermaslikmikan / bermikanmas / bermoqmikan @soften-with(-masmikan)
    softened-disagreement.2:
      say: O alamingni=frustration+your | V tushunaman=understand+i , | L2 ammo=but:ammo | S3 uning=he+GENITIVE | M3 gʻaraz=malice bilan=with | V3 ish_tutganiga=act+that-clause | M2 [ unchalik=so-degree:unchalik>certain@soften-with(unchalik) ] | C2 amin=certain emasman=not+be+i .
      clauses: 2=main 3=O2
      not: ish_tutganiga > ish_tutganini / ish_tutdi / ish_tutgani @verb-takes-case(amin,DATIVE)
    softened-disagreement.3:
      say: S [ sen=you ] | C haq=right-person | V boʻlsang=be+CONDITIONAL ajab_emas=quite-possibly , | L2 ammo=but:ammo | S2 murosaliroq=conciliatory+more ohang=tone | R2 [ bizga=we+to ] | M2 koʻproq=more | V2 yordam_bermasmikan=help+not+QUESTION@soften-with(-mikan) ?
      clauses: 2=main
      also: S C V , L2 R2 S2 M2 V2
    softened-disagreement.4:
      say: S [ biz=we ] | O masalaga=matter+to | M sal=slightly@soften-with(sal) boshqacha=differently | V qaraymiz=look>see , | L2 chunki=because | S2 daromadlilik=profitability | C2 [ bizning=our ] yagona=sole tashvishimiz=concern+our emas=not .
      also:
        - (S O) M V , L2 S2 C2
        - biz masalaga sal boshqacha qaraymiz, chunki bizning yagona tashvishimiz daromadlilik emas.
      not: masalaga > masalani / masaladan / masalaning @verb-takes-case(qaramoq,DATIVE)
    softened-disagreement.5:
      say: X [ balki=perhaps@soften-with(balki) ] | S [ men=i ] | V yanglishayotgandirman=mistaken:yanglishmoq+PRESUMPTIVE , | L2 ammo=but:ammo | S2 bu=this raqamlar=figure-number+PLURAL | O2 daʼvongizni=claim-noun+your | V2 tasdiqlamayotgandek=confirm+not+seem>substantiate+not+seem@seeming-with(-dek) .
      clauses: 2=main
      also: (X S) V , L2 (S2 O2) V2
    tactful-refusal.1:
      say: O2 saxovatli=generous:saxovatli taklifingizni=proposition+your | M2 [ juda=very ] | V2 qadrlasam-da=appreciate+although+i@although-with(-sa-da) , | X afsuski=unfortunately>regret@tactful-refusal-with(afsuski) , | O [ uni=it>proposition ] | V rad_etishga=decline majburman=obliged+i>must+i .
      also: O2 M2 V2 , O , X , V / X , O2 M2 V2 , O V
      not: rad_etishga > rad_etishni / rad_etaman / rad_etmoq @verb-takes-case(majbur,DATIVE)
    tactful-refusal.2:
      say: X afsuski=unfortunately>regret@tactful-refusal-with(afsuski) , | T bu=this yil=year | O2 festivalingizni=festival+your | V2 subsidiyalash=subsidize | S imkonimiz=possibility:imkon+our>able+we | V yoʻq=none>not .
      clauses: 2=in-S
      also: X , O2 T V2 S V / T , X , O2 V2 S V / T O2 V2 S , X , V / T O2 V2 S V , X
      not: yoʻq > emas / bor emas / yoʻqmiz @absence-with(yoʻq)
    tactful-refusal.3:
      say: M ishonchingizdan=trust-noun+your+from | V taʼsirlandim=touched:taʼsirlanmoq+i , | L2 ammo=but:ammo | S2 [ men=i ] | C2 vositachi=intermediary | V2 boʻlmaganim=be+not>act+not maʼqul=should:maʼqul>prefer@tactful-refusal-with(-maganim_maʼqul) .
      clauses: 2=main
      also: S2 M V , L2 C2 V2
    tactful-refusal.4:
      say: S [ men=i ] | O antologiyani=anthology | M jon_deb=gladly | V tahrir_qilardim=edit+CONDITIONAL , | L2 ammo=but:ammo , | X2 afsuski=unfortunately@tactful-refusal-with(afsuski) , | S2 [ ish=work-noun ] jadvalim=schedule+my | C2 tigʻiz=full:tigʻiz .
      clauses: 2=main
      also:
        - (S O M / S M O / O S M) V , L2 (X2 , S2 C2 / S2 , X2 , C2 / S2 C2 , X2)
        - S (O M) V , X2 , S2 C2 ~L2
    tactful-refusal.5:
      say: S2 [ biz=we ] | O2 kelgusidagi=future-adj:kelgusi hamkorlikka=collaboration+to | C2 qarshi=averse | V2 boʻlmasak-da=be+not+although@although-with(-sa-da) , | X afsuski=unfortunately@tactful-refusal-with(afsuski) , | O bu=this shartlarni=terms | V qabul_qila=accept olmaymiz=can+not+we .
      also: S2 O2 C2 V2 , O , X , V / O2 C2 V2 , X , (S2 O) V
      not: boʻlmasak-da > boʻlmasa-da / boʻlmasam-da @verb-agrees / boʻlmaslik-da @although-with(-sa-da)
    story.1:
      say: O2 oʻzini=self | C2 gitara=guitar virtuozi=virtuoso deb=QUOTATIVE | V2@relative-before-noun hisoblaydigan=consider-regard+RELATIVE | S Omar=omar | T3 har=every oqshom=evening | P3 Tomning=tom+GENITIVE restoranida=restaurant+in | V3 chalib_berishni=play-music | V taklif_qildi=offer+PAST .
      clauses: 2=in-S 3=O
    story.2:
      say: O2 taklifingni=offer-noun+your | V2 juda=very qadrlasam-da=value-verb+although+i , | O oilangni=family+your | M sening=your diydoringdan=companionship:diydor+from | V mahrum_qila=deprive olmayman=can+not+i .
    story.3:
      say: M eʼtiboring=attention+your>thoughtful uchun=for | C@focus-last rahmat=thank-you>thoughtful , | L2 ammo=but:ammo | O2 fidoyiligimizni=sacrifice+our | M2 sal=slightly | V2 ortiqcha_baholayotgandirsan=overestimate+you+perhaps .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T nihoyat=finally | S2 Omarning=omar+GENITIVE maʼyus=melancholy qoʻshiqlari=song+PLURAL | T2 bir_gal=once:bir_gal | O2 ikki=two mijozni=customer | V2 yigʻlatganini=cry+CAUSATIVE+that-clause | V tan_oldi=admit+PAST>confess .
      clauses: 2=O
    story.5:
      say: T endi=now:endi | S Omar=omar | Tb faqat=only yopilish_vaqtida=closing-time+at | V chaladi=play-music | L2 va=and | S2 mehmonlar=guest+PLURAL | T2 bir_necha=several daqiqa=minute ichida=within | V2 tarqaladi=disperse .
      clauses: 2=main
  questions:
    - Tom avvaliga nega rad etdi? | Omarning qoʻshiqlari mijozlarni yigʻlatgan edi. | Omar juda koʻp pul soʻragan edi. | Restoran juda kichik edi.
    - Omar endi qachon chaladi? | Yopilish vaqtida. | Tushlik paytida. | Faqat tugʻilgan kunlarda.

literature:
  title: Adabiyot
  patterns:
    setting-a-scene:
      name: Manzarani tasvirlash
      shape: P S V+ar , S V+ardi
      notes: imperfective-for-ongoing place-first one-verb-changes
      forms:
        - jimirlamoq → jimirlar, jimirlardi
        - turmoq → turardi
    foreshadowing:
      name: Kelajak voqealarga ishora qilish
      shape:
        - S … V+ishini hali bilmasdi
        - S V+ajak edi
      notes: foreshadow-with(hali_bilmasdi) foreshadow-with(-ajak_edi) literary-form(-ajak)
      forms:
        - anglamoq → anglayajak edi
        - isbotlamoq → isbotlayajak edi
  sentences:
    setting-a-scene.1:
      say: S koʻl=lake | P oy_nurida=moonlight+in | V jimirlar=shimmer+IMPERFECT@one-verb-changes , | S2 olisdagi=distant qoʻngʻiroq=bell [ ovozi=voice ] | P2 vodiy=valley boʻylab=along>through | V2 aks_sado_berardi=echo-verb+IMPERFECT@imperfective-for-ongoing .
      clauses: 2=main
      also: (S P) V , (S2 P2) V2
      not: aks_sado_berardi > aks_sado_berardim / aks_sado_berarding / aks_sado_bermoq @verb-agrees
    setting-a-scene.2:
      say: P mevazor=orchard oxirida=end+at | S yogʻoch=wooden zinapoyasi=staircase liqillab_qolgan=rickety:liqillagan , bezaksiz=austere [ bir=INDEFINITE ] uy=house | V turardi=stand+IMPERFECT@imperfective-for-ongoing .
      also:
        - S P V
        - mevazor oxirida bezaksiz, yogʻoch zinapoyasi liqillab qolgan bir uy turardi.
        - mevazor oxirida yogʻoch zinapoyasi liqillab qolgan bir bezaksiz uy turardi.
      not: oxirida > oxiri / oxirini / oxirining @location-case(LOCATIVE)
    setting-a-scene.3:
      say: P tashqarida=outside-adv | S dovul=gale | V esar=blow+IMPERFECT@one-verb-changes , | P2 ichkarida=inside-adv | L2 [ esa=whereas>while ] | S2 sayohatchilar=traveler+PLURAL | P2b lipillayotgan=flicker sham=candle atrofida=around | V2 gʻuj_boʻlib=huddle oʻtirishardi=sit+IMPERFECT .
      clauses: 2=main
      also: P S V , P2 L2 P2b S2 V2 / P S V , S2 L2 P2 P2b V2
    setting-a-scene.4:
      say: P uxlayotgan=sleep shahar=town uzra=over:uzra balandda=high , | Pb serhasham=ornate temir=iron balkonda=balcony+on | S yolgʻiz=solitary [ bir=INDEFINITE ] boyqush=owl | V qoʻnib=perch turardi=DURATIVE+IMPERFECT@lasting-state(turmoq) .
      also:
        - P S Pb V / S P , Pb V
        - uxlayotgan shahar uzra balandda, serhasham temir balkonda bir yolgʻiz boyqush qoʻnib turardi.
      not: qoʻnib turardi > turardi qoʻnib @helper-after-verb / qoʻndi turardi @one-verb-changes / qoʻnmoq turardi @linking-verb-form(-ib)
    setting-a-scene.5:
      say: S dengiz_suvi=tide:dengiz_suvi | V qaytar=ebb+IMPERFECT@one-verb-changes , | P2 boʻm-boʻsh=empty bandargohdan=harbor+from | S2 tuz=salt hidi=smell-noun | V2 anqirdi=smell:anqimoq+IMPERFECT@imperfective-for-ongoing .
      clauses: 2=main
    foreshadowing.1:
      say: S [ u=she ] | S2 bu=this arzimas_narsa=trifle | O2 hayotining=life+her yoʻnalishini=course-direction | V2 oʻzgartirishini=change+that-clause | T [ hali=yet ] | V bilmasdi=know+not+PAST@foreshadow-with(hali_bilmasdi) .
      clauses: 2=O
      also: (S S2-O2-V2 T) V
      not: oʻzgartirishini > oʻzgartirishi / oʻzgartirishiga / oʻzgartirmoq @object-case(ACCUSATIVE)
    foreshadowing.2:
      say: T yillar=year+PLURAL oʻtib=pass>later , | S [ u=he ] | O2 ayolning=woman+GENITIVE>her sirli=inscrutable tabassumini=smile-noun | V2 eslab=remember+CONVERB , | Tb nihoyat=finally | O [ uning=its ] maʼnosini=meaning | V anglayajak=realize+FUTURE>understand edi=PAST@foreshadow-with(-ajak_edi) .
      also:
        - (T , S / S T ,) O2 V2 , (Tb O) V
        - yillar oʻtib, u ayolning sirli tabassumini eslab, nihoyat uning maʼnosini anglaydi.
        - u yillar oʻtib, ayolning sirli tabassumini eslab, nihoyat uning maʼnosini anglaydi.
        - yillar oʻtib, u ayolning sirli tabassumini eslab, uning maʼnosini nihoyat anglaydi.
      not: anglayajak edi > edi anglayajak @helper-after-verb / anglaydi edi @foreshadow-with(-ajak_edi) / anglayajak edim @verb-agrees
    foreshadowing.3:
      say: T oʻshanda=at-that-time | S hech_birimiz=nobody+we | S2 mayin=gentle:mayin yomgʻir=rain | O2 asr=century toshqinidan=flood+from | V2 darak_berayotganini=herald+that-clause | V xayolimizga_keltirmagan=suspect:xayoliga_keltirmoq+not edik=PAST_PERFECT@foreshadow-with(xayolimizga_keltirmagan_edik) .
      clauses: 2=O
      also: (T S S2-O2-V2) V
      not: xayolimizga_keltirmagan > xayolimizga_keltirgan @negative-concord(hech_birimiz) / xayolimizga_keltirmadik @one-verb-changes / xayolimizga_keltirmaslik @earlier-past-with(-gan_edi)
    foreshadowing.4:
      say: S bu=this | C [ ularning=their ] oilalari=family+PLURAL oʻrtasidagi=between:oʻrtasida ixtilofdan=rift oldin=before birga=together oʻtkazgan=spend-time soʻnggi=last:soʻnggi yozi=summer | V boʻlib=be qolajak=remain+FUTURE edi=PAST@foreshadow-with(-ajak_edi) .
      also:
        - bu oilalari oʻrtasidagi ixtilofdan oldin ularning birga oʻtkazgan soʻnggi yozi boʻlib qolajak edi.
        - bu ularning oilalari oʻrtasidagi ixtilofdan oldin birga oʻtkazgan soʻnggi yozi edi.
        - bu oilalari oʻrtasidagi ixtilofdan oldin ularning birga oʻtkazgan soʻnggi yozi edi.
    foreshadowing.5:
      say: S vaqt=time | T oxir-oqibat=eventually | O haqligimni=right-person+my>i | V isbotlayajak=prove+FUTURE>vindicate edi=PAST@foreshadow-with(-ajak_edi) , | L2 ammo=but:ammo | T2 oʻsha=that oqshom=evening | S2 ogohlantirishim=warning+my | M2 masxara=derision bilan=with | V2 qarshi_olindi=receive:qarshi_olmoq+PASSIVE+PAST .
      clauses: 2=main
      also: (S T O) V , L2 (T2 S2) M2 V2
    story.1:
      say: P daryo=river uzra=over:uzra | S tuman=fog | V choʻkkan=sink-verb>lie , | S2 gʻarib=forlorn bir=INDEFINITE sharpa=figure-person | O2 oxirgi=last avtobusni=bus | V2 kutib=wait oʻtirardi=sit+IMPERFECT .
      clauses: 2=main
    story.2:
      say: S bu=this>it | S3 toʻqqizta=nine noshir=publisher | T3 allaqachon=already | V3@relative-before-noun rad_etgan=reject+RELATIVE | O2 romanini=novel | V2@relative-before-noun oʻylab_siqilayotgan=brood+RELATIVE | C Leo=leo | V edi=be+PAST .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S u=he | O qoʻlyozmani=manuscript | P oʻrindiqda=bench+on | V qoldirdi=leave-behind+PAST , | S3 uning=it | T3 bir=one hafta=week ichida=within | V3 qaytib_kelishini=return+that-clause | V2 hali=yet bilmasdi=know+not .
      clauses: 2=main 3=O2
    story.4:
      say: S avtobus=bus haydovchisi=driver | O uni=it | V2 topib_olib=find+CONVERB , | T bir_kechada=overnight | V oʻqib_chiqdi=read+PAST | L3 va=and | R3 muharrir=editor qiziga=daughter+his+to | V3 berdi=give+PAST>hand-verb .
      clauses: 3=main
    story.5:
      say: S qoʻlyozma=manuscript>it | M shartnoma=contract hamda=and:hamda haydovchining=driver+GENITIVE davomini=sequel talab_qilib=demand yozgan=write xatchasi=note bilan=with | V qaytib_keldi=return+PAST .
  questions:
    - Leo qoʻlyozmasini qayerda qoldirdi? | Bekatdagi oʻrindiqda. | Avtobusda. | Kutubxonada.
    - Muharrir kim edi? | Haydovchining qizi. | Haydovchining xotini. | Mianing dugonasi.

layers:
  title: Qatlamlar
  patterns:
    nested-clauses:
      name: Bir fikrni boshqasining ichiga joylash
      shape: S … V+gan S … ekanini V
      notes: nested-clauses relative-before-noun content-before-verb
    the-aside:
      name: Gap orasiga izoh qistirish
      shape:
        - S , aytish kerakki , V
        - S — … — V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S [ men=i ] | R3 bizga=we+to | O3 bu=this antikvar=antique soatni=clock | V3@relative-before-noun sotgan=sell+RELATIVE@nested-clauses | S2 odam=person>man | O2 [ uning=its ] kelib_chiqishi=origin haqidagi=about butun=whole hikoyani=story | V2 toʻqib_chiqargan=fabricate | L2@quotative-after-quote(deb) deb=that-clause | V gumon_qilaman=suspect .
      clauses: 2=O 3=in-S2
      also: S O3 R3 V3 S2 O2 V2 L2 V
      not: sotgan > sotdi / sotmoq @relative-by-verb-form(-gan) / sotganni @word-never-changes(sotgan)
    nested-clauses.2:
      say: S kurator=curator | S3 muzey=museum | V3@relative-before-noun sotib_olgan=buy+RELATIVE@nested-clauses | S2 guldon=vase | C2 nusxa=copy-imitation | V2 ekanini=be+that-clause | V tan_oldi=admit+PAST .
      clauses: 2=O 3=in-S2
      also: S3 V3 S2 C2 V2 S V
      not: ekanini > ekani / ekanidan / ekanining @object-case(ACCUSATIVE)
    nested-clauses.3:
      say: T3 kecha=yesterday | S3 yuk_mashinalari=truck+PLURAL+whose-link | V3@relative-before-noun toʻqnashgan=collide+RELATIVE@nested-clauses | S2 haydovchilar=driver+PLURAL | T2 hali_ham=still | P2 kasalxonadami=hospital+in+whether , | X2@question-particle-last(yoʻqmi) [ yoʻqmi=whether ] , | V bilasanmi=know+you+QUESTION ?
      clauses: 2=O 3=in-S2
      also: (T3 S3) V3 S2 T2 P2 , X2 , V / V , (T3 S3) V3 S2 T2 P2 , X2
    nested-clauses.4:
      say: S [ men=i ] | S3 muharririm=editor+my | C3 ortiqcha=superfluous [ deb=QUOTATIVE ] | V3@relative-before-noun hisoblagan=consider-regard+RELATIVE@nested-clauses | S2 bob=chapter | C2 kitobxonlarning=reader+PLURAL sevimlisiga=favorite | V2 aylanganidan=become:aylanmoq+that-clause | C xursandman=glad+be .
      clauses: 3=in-S2
      also: S3 C3 V3 S2 C2 V2 S C
    nested-clauses.5:
      say: S shifokorlar=doctor+PLURAL | M3 juda=very>too kam=little-amount:kam | V3@relative-before-noun uxlaydigan=sleep+RELATIVE@nested-clauses | S2 odamlar=people | O2 infeksiyalarga=infection+PLURAL+to | M2 koʻproq=more | C2 moyil=prone | V2 ekanidan=be+that-clause | V ogohlantiradi=warn .
      clauses: 2=O 3=in-S2
      also: S M3 V3 S2 M2 O2 C2 V2 V / M3 V3 S2 (O2 M2) C2 V2 S V
      not: uxlaydigan odamlar > odamlar uxlaydigan @relative-before-noun / uxlaydi odamlar / uxlamoq odamlar @relative-by-verb-form(-ydigan)
    the-aside.1:
      say: S qaror=decision , | X@aside-after-phrase aytish=say kerakki=must@extra-information , | M juda=very>too tez=quickly va=and [ hech_qanday=any:hech_qanday ] maslahatlashuvsiz=consultation+without | V qabul_qilindi=accept+PASSIVE+PAST>make .
      also:
        - X , S M V
        - qaror, aytish kerakki, hech qanday maslahatlashuvsiz va juda tez qabul qilindi.
      not: aytish kerakki > kerakki aytish / aytadi kerakki / aytib kerakki @fixed-expression(aytish_kerakki)
    the-aside.2:
      say: S akam=older-brother+my — | X2 aytgancha=incidentally@extra-information , | S2 [ u=he>older-brother ] | O2 uzun=long nutqlardan=speech+PLURAL | V2 nafratlanadi=abhor — | T deyarli=almost ikki=two soat=hour | V gapirdi=speak+PAST .
      clauses: 2=main
      also: S T V — X2 , S2 O2 V2 / S — S2 , X2 , O2 V2 — T V
      not: nutqlardan > nutqlarni / nutqlarda / nutqlar @verb-takes-case(nafratlanmoq,ABLATIVE)
    the-aside.3:
      say: S togʻ=mountain yoʻli=road , | X@aside-after-phrase esingizda=memory:es+your+in>remember+you boʻlsa=be [ kerak=must-deduction>probably@extra-information ] , | T qishda=winter+in | M xatarliligi=treacherous bilan=with | V nom_chiqargan=notoriously:nom_chiqargan+be .
      also: X , S T M V / S T M V , X
    the-aside.4:
      say: S [ uning=her ] onasiga=mother+her+to oʻxshashligi=resemblance — | X@aside-after-phrase boʻrttirayotganim=exaggerate+i yoʻq=none>not@extra-information — | M rostdan=really [ ham=EMPHASIS ] | C hayratlanarli=uncanny:hayratlanarli .
      also: X , S M C / S M C , X
    the-aside.5:
      say: S usulimiz=method+our , | L2 [ agar=if ] | O2 [ uni=it ] | C2 usul=method deb=QUOTATIVE | V2 atash=call-name mumkin=can:mumkin boʻlsa=CONDITIONAL@extra-information , | T avvaliga=at-first | C ancha=rather tartibsiz=haphazard | V edi=be+PAST .
      also: T S , L2 O2 C2 V2 , C V / S T C V , L2 O2 C2 V2 / L2 O2 C2 V2 , (S T) C V
      not: boʻlsa > boʻladi / boʻlmoq / boʻlib @verb-form-after(agar,CONDITIONAL)
    story.1:
      say: S Leo=leo | O3 personajlariga=character-story+PLURAL+his | V3@relative-before-noun ilhom_bergan=inspire:ilhom_bermoq+RELATIVE | S2 doʻstlari=friend+PLURAL | O2 oʻz=own>their portretlaridan=portrait+PLURAL | V2 ogʻrinishidan=resent+that-clause | V qoʻrqardi=fear-verb+PAST .
      clauses: 2=O 3=in-S2
    story.2:
      say: P romanda=novel+in , | X@aside-after-phrase tan_olish=admit kerakki=must , | S ularning=their barcha=all gʻalati_odatlari=idiosyncrasy+PLURAL | M batafsil=in-detail | V tasvirlangan=describe+PASSIVE edi=PAST .
    story.3:
      say: S2 takabbur=haughty qirolichasining=queen+his prototipi=model-original boʻlgan=be Novak_xonim=ms-novak | O2 u=he bilan=with koʻrishishni=see+RECIPROCAL | V2 soʻraganida=ask+when-link>ask-request , | S Leo=leo>he | V sarosimaga=consternation tushdi=descend+PAST .
    story.4:
      say: X menimcha=opinion+my>i+think , | S2 hamma=everyone | C2 injiq=difficult:injiq deb=QUOTATIVE | V2@relative-before-noun ataydigan=call-name+RELATIVE | S qirolicha=queen — | C sizning=your yagona=sole esli-hushli=sensible:esli-hushli personajingiz=character-story .
      clauses: 2=in-S
    story.5:
      say: T keyin=then | S u=she | M bir_ogʻiz=word:ogʻiz ham=even:ham taʼna=reproach qilmasdan=without | R Leoga=leo+to>he | O qirqta=forty imlo=spelling xatosining=mistake roʻyxatini=list | V uzatdi=hand-verb+PAST .
  questions:
    - Novak xonim qirolicha haqida qanday fikrda edi? | U esli-hushli. | U shafqatsiz. | U zerikarli.
    - U Leoga nima berdi? | Xatolar roʻyxatini. | Advokatining xatini. | Dastxat uchun kitob.

near-misses:
  title: Bir bahya qolganda
  patterns:
    deciding-factor:
      name: Hal qiluvchi omilni aytish
      shape: S boʻlmaganda , S V+gan boʻlardi
      notes: were-it-not-with(boʻlmaganda) unreal-result-with(boʻlardi)
    on-the-verge:
      name: Yuz berishiga sal qolgan ish
      shape:
        - S … yoqasida edi
        - S V+ish arafasida
        - S V+ay deb turgan edi
      notes: on-the-verge-with(yoqasida) on-the-verge-with(arafasida) on-the-verge-with(-ay_deb_turmoq)
      forms:
        - koyimoq → koyiy deb turmoq
        - yechmoq → yechish arafasida
  sentences:
    deciding-factor.1:
      say: L2 [ agar=if ] | S2 yillik=annual subsidiya=subsidy | V2 boʻlmaganda=be+not+if@were-it-not-with(boʻlmaganda) , | S teatr=theater | T allaqachon=already>long-ago | V yopilgan=close:yopilmoq boʻlardi=AUXILIARY .
      also: L2 S2 V2 , T S V / S , L2 S2 V2 , T V
      not: boʻlmaganda > boʻlmadi / boʻlmasdi / boʻlmaslik @were-it-not-with(boʻlmaganda)
    deciding-factor.2:
      say: L2 [ agar=if ] | S2 [ sizning=your ] dono=wise nasihatingiz=counsel+your | V2 boʻlmaganda=be+not+if@were-it-not-with(boʻlmaganda) , | S [ men=i ] | O oʻsha=that shartnomani=contract | V imzolagan=sign boʻlardim=AUXILIARY .
      also: S , L2 S2 V2 , O V / L2 S2 V2 , O S V
      not: boʻlardim > boʻlaman / boʻldim @unreal-result-with(boʻlardi) / boʻlardi @verb-agrees
    deciding-factor.3:
      say: L2 [ agar=if ] | S2 idish-tovoq=dishes yuvishdek=wash+like-similar kundalik=daily qora_mehnat=drudgery | V2 boʻlmaganda=be+not+if@were-it-not-with(boʻlmaganda) , | S ishim=job+my | C mukammal=perfect | V boʻlardi=be+CONDITIONAL .
      also:
        - S , L2 S2 V2 , C V
        - agar kundalik idish-tovoq yuvishdek qora mehnat boʻlmaganda, ishim mukammal boʻlardi.
    deciding-factor.4:
      say: S2 darvozabonimizning=goalkeeper+our ajoyib=remarkable chaqqonligi=agility | V2 boʻlmaganda=be+not+if>without@were-it-not-with(boʻlmaganda) , | S [ biz=we ] | O finalda=final-match+in | V yutqazgan=lose-game boʻlardik=AUXILIARY .
      also: S , S2 V2 , O V / S2 V2 , O S V
      not: boʻlmaganda > boʻlmaydi / boʻlmaganni / emasda @were-it-not-with(boʻlmaganda)
    deciding-factor.5:
      say: L2 [ agar=if ] | S2 tortinchoqligi=timidity+his | V2 boʻlmaganda=be+not+if@were-it-not-with(boʻlmaganda) , | O [ uning=his ] musiqaga=music+for layoqatini=aptitude | S hamma=everyone | V bilardi=know+CONDITIONAL .
      also:
        - L2 S2 V2 , S O V
        - agar uning tortinchoqligi boʻlmaganda, musiqaga layoqatini hamma bilardi.
        - agar uning tortinchoqligi boʻlmaganda, hamma musiqaga layoqatini bilardi.
    on-the-verge.1:
      say: S2 [ bir=INDEFINITE ] saxovatpesha=philanthropist | O2 qarzlarini=debt+PLURAL+its | V2 toʻlaganida=pay+when-link | S kompaniya=company | P inqiroz=collapse-noun yoqasida=verge+on@on-the-verge-with(yoqasida) | V edi=be+PAST .
      also: O2 S2 V2 S P V / S (S2 O2) V2 P V
      not: inqiroz yoqasida > yoqasida inqiroz @word-after-noun(yoqasida) / inqiroz yoqada @possessive-ending / inqiroz yoqasini @location-case(LOCATIVE)
    on-the-verge.2:
      say: T bir_paytlar=once-formerly>formerly | P bu=this daryolarda=river+PLURAL+in | T2 hozir=now | P2 qirilib_ketish=extinction arafasida=verge:arafa+on@on-the-verge-with(arafasida) | V2@relative-before-noun turgan=stand+RELATIVE>be | S baliqlar=fish+PLURAL | V gʻujgʻon_oʻynardi=teem+IMPERFECT .
      clauses: 2=in-S
      also: (T P T2-P2-V2-S) V
    on-the-verge.3:
      say: S [ men=i ] | O2 yordamchimni=assistant+my | V2 koyiy=rebuke deb=QUOTATIVE>verge@on-the-verge-with(-ay_deb_turmoq) turganimda=stand+when-link | O [ oʻz=own ] xatomni=mistake+my | V payqab_qoldim=notice+PAST .
      also: O2 V2 S O V
      not: koyiy > koyimoq / koyish / koyib @on-the-verge-with(-ay_deb_turmoq)
    on-the-verge.4:
      say: T koʻp_yillik=year+many taxminlardan=conjecture+PLURAL keyin=after | S olimlar=scientist+PLURAL | O2 sirni=mystery | V2 ochish=open>unravel | P arafasida=verge:arafa+on@on-the-verge-with(arafasida) | V [ turibdi=stand>be ] .
      clauses: 2=in-P
      also: S T O2 V2 P V
      not: ochish > ochadi / ochib / ochsa @verb-form-before(arafasida,VERBAL_NOUN)
    on-the-verge.5:
      say: S [ u=she ] | M [ bu=this ] yangilikdan=news+from | C shunchalik=so-degree shod=elated | V boʻldiki=be+PAST+that-clause , | V2 yigʻlab_yuboray=cry>tear dedi=say:demoq+PAST>verge@on-the-verge-with(-ay_demoq) .
      also: M S C V , V2
    story.1:
      say: S2 Tom=tom | V2 uxlab_qolay=fall-asleep deb=QUOTATIVE>verge turganida=stand+when-link | S iti=dog+his | M jazava_bilan=hysterically | V vovullay=bark boshladi=begin+PAST .
    story.2:
      say: O2 jonivorni=animal:jonivor | V2 tinchlantira=calm-verb olmay=can+not+CONVERB>unable , | S u=he | M istar-istamas=reluctantly | P uning=it ortidan=behind:ortida>follow | Pb restoranga=restaurant+to | V bordi=go+PAST>follow .
    story.3:
      say: P oshxonada=kitchen+in | S issiq=hot plita=stove ustidagi=on chala_kuygan=singe:chala_kuymoq sochiq=towel | V yonib_ketay=catch-fire deb=QUOTATIVE>about-to turardi=stand+PAST .
    story.4:
      say: S2 qahramon=heroic:qahramon iti=dog+his | V2 boʻlmaganda=be+not+if , | S Tom=tom | O hamma_narsasini=everything | V yoʻqotgan=lose boʻlardi=AUXILIARY .
    story.5:
      say: S qahramon=hero-brave | L esa=whereas>however | O2 plitaga=stove+to | V2 parvo_qilmay=ignore:parvo_qilmaslik+CONVERB , | O muzlatkichga=refrigerator+to | M moʻltirab=wistfully:moʻltirab | V termilardi=gaze+IMPERFECT .
  questions:
    - Nima yonib ketay deb turgan edi? | Sochiq. | Parda. | Menyu.
    - Itni aslida nima qiziqtirardi? | Muzlatkich. | Tutun. | Tashqaridagi mushuk.

economy:
  title: Soʻzni tejash
  patterns:
    leaving-out-repeats:
      name: Takrorni tushirib qoldirish
      shape: S O , S esa O V
      notes: repeat-left-out whereas-with(esa) verb-last
    former-and-latter:
      name: Aytilganlarga tartib bilan ishora qilish
      shape:
        - birinchisi C , ikkinchisi esa C
        - S va S mos ravishda O va O V
      notes: former-latter-with(birinchisi,ikkinchisi) respectively-with(mos_ravishda)
  sentences:
    leaving-out-repeats.1:
      say: S baʼzi=some:baʼzi odamlar=people | O baxtni=happiness | P rejasiz=spontaneous>spontaneity yashashda=live+in , | S2 boshqalar=other+PLURAL | L2 [ esa=whereas>and ] | P2 puxta=carefully:puxta rejalashtirilgan=plan-verb kun_tartibida=routine+in | V2 topadi=find@repeat-left-out .
      clauses: 2=main
      also: (S O) P V2 , S2 L2 P2 / O S P , S2 L2 P2 V2
      not: boshqalar esa > esa boshqalar @linker-after-subject / boshqalarni esa / boshqalarga esa @parallel-halves
    leaving-out-repeats.2:
      say: E singlimda=younger-sister+my+LOCATIVE | O ilm-fanga=science+for , | Eb menda=i+LOCATIVE | L [ esa=whereas>and ] | Ob pazandalikka=cooking+for | S uquv=knack@repeat-left-out | V bor=exist>have .
      also: E O S V , Eb L Ob
      not: menda > men / meni / mendan @parallel-halves
    leaving-out-repeats.3:
      say: S birinchi=first tanqidchi=critic | O romanni=novel | C lirik=lyrical , | S2 ikkinchisi=second | C2 sentimental=sentimental:sentimental , | S3 uchinchisi=third | L3 [ esa=whereas>and ] | C3 zerikarli=tedious | V3 deb=QUOTATIVE atadi=call-name+PAST@repeat-left-out .
      clauses: 2=main 3=main
      also: O S C , S2 C2 , S3 L3 C3 V3 / (S O) C V3 , S2 C2 , S3 L3 C3
      not: ikkinchisi > ikkinchisiga / ikkinchisining / ikkinchisida @parallel-halves
    leaving-out-repeats.4:
      say: S [ biz=we ] | R taqdimotga=presentation+to | O ikki=two soat=hour , | R2 savollarga=question+PLURAL+to | L2 [ esa=whereas>and ] | O2 atigi=only:atigi oʻn=ten daqiqa=minute | V2 ajratdik=allot+PAST@repeat-left-out .
      clauses: 2=main
      also: S R O V2 , R2 L2 O2
      not: savollarga > savollar / savollarni / savollarning @parallel-halves
    leaving-out-repeats.5:
      say: S [ u=she ] | O2 majlisdan=meeting+from | V2 qochish=avoid:qochmoq | L2 uchun=so-that | O oʻzini=self>feign kasallikka=illness+to | V solishi=feign mumkin=can:mumkin edi=PAST , | L3 ammo=but:ammo | V3 [ bunday=such:bunday@stand-in-word(bunday_qilmoq) ] qilmadi=do+not+PAST>choose+not .
      clauses: 3=main
      also:
        - O2 V2 L2 S O V , L3 V3
        - majlisdan qochish uchun oʻzini kasallikka solishi mumkin edi, ammo u bunday qilmadi.
    former-and-latter.1:
      say: "E [ mening=i+GENITIVE ] | S mushugim=cat+my va=and itim=dog+my | V bor=exist>have : | S2 birinchisi=former-first@former-latter-with(birinchisi,ikkinchisi) | C2 dangasa=lazy , | S3 ikkinchisi=latter | L3 [ esa=whereas>and ] | C3 gʻayratli=energetic ."
      clauses: 2=main 3=main
      not: birinchisi > birinchi @possessive-ending / birinchisini / birinchisiga @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P asosiy=main binoda=building+in va=and qoʻshimcha_binoda=annex+in | M mos_ravishda=respectively@respectively-with(mos_ravishda) | S yigirmata=twenty va=and oʻn_ikkita=twelve xona=room | V bor=exist>have .
      not: mos_ravishda > mos_ravish / ravishda_mos / mos_ravishga @fixed-expression(mos_ravishda)
    former-and-latter.3:
      say: L2 [ agar=if ] | O2 xushomad=flattery va=and samimiy=candid tanqiddan=criticism+from birini=one | V2 tanlashim=choose+i kerak=must boʻlsa=CONDITIONAL , | S [ men=i ] | O ikkinchisini=latter@former-latter-with(birinchisi,ikkinchisi) | V afzal_koʻraman=prefer .
      also: (L2 S) O2 V2 , O V
      not: ikkinchisini > ikkinchisi / ikkinchisiga / ikkinchisida @object-case(ACCUSATIVE)
    former-and-latter.4:
      say: S ularning=their oʻgʻli=son va=and qizi=daughter | M mos_ravishda=respectively@respectively-with(mos_ravishda) | O zoologiya=zoology va=and antropologiyani=anthropology | V oʻrganmoqda=study:oʻrganmoq+PROGRESSIVE .
    former-and-latter.5:
      say: S [ biz=we ] | O yogʻochni=wood ham=both:ham , poʻlatni=steel ham=both:ham | V koʻrib_chiqdik=consider:koʻrib_chiqmoq+PAST , | L2 ammo=but:ammo | S2 faqat=only ikkinchisi=latter@former-latter-with(birinchisi,ikkinchisi) | C2 yetarlicha=sufficiently chidamli=durable | V2 edi=be+PAST .
      clauses: 2=main
      also: biz ham yogʻochni, ham poʻlatni koʻrib chiqdik, ammo faqat ikkinchisi yetarlicha chidamli edi.
    story.1:
      say: "S Tom=tom bilan=with>and Omar=omar | P shoʻrva=soup tanlovida=contest+in | V ishtirok_etishdi=take-part+PAST : | S2 birinchisi=former-first | M2@manner-after-subject ishonch_bilan=confidently , | S3 ikkinchisi=latter | L3 esa=whereas>and | M3@manner-after-subject adashib=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | O noyob=rare ziravorlarning=spice+PLURAL salmoqli=formidable toʻplamini=collection , | S2 Omar=omar | L2 esa=whereas>and | O2 bittagina=one+only>sole piyoz=onion | V2 olib_keldi=bring+PAST .
      clauses: 2=main
    story.3:
      say: M hammani=everyone hayratda=amazement qoldirib=leave-in-state , | S oshpaz=cook-noun bilan=with>and oʻqituvchi=teacher | Mb mos_ravishda=respectively | O ikkinchi=second va=and birinchi=first oʻrinni=place:oʻrin | V olishdi=take+PAST>finish-rank .
    story.4:
      say: S Omar=omar | R3 hakamlarga=judge-contest+PLURAL+to | O3 Tomning=tom+GENITIVE zaxira=spare qozonini=pot | V3 koʻtarib_borganini=carry+that-clause | V2 bilib=know+CONVERB>discover , | V dahshatga_tushdi=aghast+be+PAST .
      clauses: 3=O2
    story.5:
      say: "S Tom=tom | O2 oʻz-oʻziga=self+to | V2 yutqazganini=lose-game | M olijanoblik=magnanimous bilan=with | V qabul_qildi=accept+PAST>be : | S3 medal=medal | R3 unga=he+to , | S3b gullar=flower+PLURAL | L3 esa=whereas>and | R3b Omarga=omar+to | V3 qoldi=remain+PAST>keep ."
      clauses: 2=O 3=main
  questions:
    - Omar nega gʻolib boʻldi? | Adashib Tomning shoʻrvasini olib bordi. | Noyob ziravorlar ishlatdi. | Hakamlar piyozni yaxshi koʻrardi.
    - Omarga nima qoldi? | Gullar. | Medal. | Qozon.

the-last-word:
  title: Soʻnggi soʻz
  patterns:
    conceding-then-returning:
      name: Eʼtirozni tan olib, oʻz fikringizga qaytish
      shape:
        - toʻgʻri , S C , ammo S V
        - S C boʻlishi mumkin , ammo S V
      notes: concede-return-with(toʻgʻri,ammo) contrast-with(ammo)
    all-the-more:
      name: Fikrni kuchaytiradigan sabab keltirish
      shape: S V+gani uchun S yanada C
      notes: all-the-more-with(yanada) reason-with(-gani_uchun)
  sentences:
    conceding-then-returning.1:
      say: X toʻgʻri=admittedly@concede-return-with(toʻgʻri,ammo) , | S [ bu=this ] usul=method | C eskirgan=outmoded , | L2 ammo=but:ammo | S2 [ u=it ] | T2 hali_ham=still | M2 boshqalaridan=other+than yaxshiroq=well+COMPARATIVE | V2 ishlaydi=work-function .
      clauses: 2=main
      also:
        - S C , X , L2 S2 T2 M2 V2
        - toʻgʻri, bu usul eskirgan, ammo u boshqalaridan hali ham yaxshiroq ishlaydi.
      not: ammo > esa / qaramay / yoki @concede-return-with(toʻgʻri,ammo)
    conceding-then-returning.2:
      say: X@comment-first toʻgʻri=true:toʻgʻri@concede-return-with(toʻgʻri,biroq) , | O koʻp=many vazifalarni=task+PLURAL | V avtomatlashtirish=automate mumkin=can:mumkin , | L2 biroq=however>but | S2 inson=human:inson farosati=judgment | C2 eng_muhim=paramount | V2 boʻlib=be qolaveradi=remain .
      clauses: 2=main
      also: O V , X , L2 S2 C2 V2
    conceding-then-returning.3:
      say: S [ u=he ] | C goʻshanishin=recluse | V boʻlishi=be mumkin=may@concede-return-with(mumkin,ammo) , | L2 ammo=but:ammo | R3 qoʻshnisiga=neighbor+to | V3 yordam_berishdan=help | T2 hech_qachon=never | V2 bosh_tortmagan=refuse+not .
      clauses: 2=main 3=O2
      also:
        - S C V , L2 T2 R3 V3 V2
        - goʻshanishin boʻlishi mumkin, ammo u qoʻshnisiga yordam berishdan hech qachon bosh tortmagan.
        - goʻshanishin boʻlishi mumkin, ammo u hech qachon qoʻshnisiga yordam berishdan bosh tortmagan.
      not: bosh_tortmagan > bosh_tortgan / bosh_tortdi @negative-concord(hech_qachon) / bosh_tortmaganman @verb-agrees
    conceding-then-returning.4:
      say: V2 charchaganingni=tired+be+you | V tan_olaman=concede+i@concede-return-with(tan_olaman,ammo) , | L3 ammo=but:ammo | S3 bu=this>that | O3 [ sening=your ] kamsituvchi=disparaging gaplaringni=remark+PLURAL+your | V3 oqlamaydi=excuse-verb+not .
      clauses: 2=O 3=main
      also:
        - V2 V , L3 O3 S3 V3
        - sening charchaganingni tan olaman, ammo bu kamsituvchi gaplaringni oqlamaydi.
      not: charchaganingni > charchaganing / charchaganingga / charchamoq @object-case(ACCUSATIVE)
    conceding-then-returning.5:
      say: X albatta=of-course@concede-return-with(albatta,ammo) , | E [ bizning=we+GENITIVE ] | S shubhalarimiz=qualm:shubha+PLURAL+our | V bor=exist>have edi=PAST , | L2 ammo=but:ammo | S2 haqiqat=truth>fact | C2 shuki=this:shu+that-clause>remain+that-clause , | S3 reja=plan | V3 muvaffaqiyat_qozondi=succeed+PAST .
      clauses: 2=main 3=under-2
      also: E , X , S V , L2 S2 C2 , S3 V3 / E S V , X , L2 S2 C2 , S3 V3 / E S , X , V , L2 S2 C2 , S3 V3
    all-the-more.1:
      say: S2 oʻrnak_oladigan=emulate+RELATIVE hech_kimi=nobody | V2 boʻlmagani=be+not>have | L2 uchun=because:uchun | S [ uning=her ] muvaffaqiyati=success | C yanada=all-the-more@all-the-more-with(yanada) tahsinga_loyiq=remarkable:tahsinga_loyiq .
      also:
        - S S2 V2 L2 C
        - uning oʻrnak oladigan hech kimi boʻlmagani uchun muvaffaqiyati yanada tahsinga loyiq.
      not: boʻlmagani > boʻlgani @negative-concord(hech_kim) / boʻlmadi / boʻlmay @verb-form-before(uchun,PARTICIPLE)
    all-the-more.2:
      say: S2 uy=house | C2 bolalarga=child+PLURAL toʻla=full | V2 boʻlgani=be | L2 uchun=because:uchun | S sukunat=silence | C yanada=all-the-more@all-the-more-with(yanada) vahimali=unnerving:vahimali | V edi=be+PAST .
      also: S S2 C2 V2 L2 C V
      not: boʻlgani uchun > uchun boʻlgani @linker-last / boʻldi uchun / boʻlib uchun @verb-form-before(uchun,PARTICIPLE)
    all-the-more.3:
      say: S2 [ siz=you ] | C2 shunchalik=so-degree band=busy | V2 boʻlganingiz=be | L2 uchun=because:uchun | S [ men=i ] | O tashrifingizni=visit-noun+your | M yanada=all-the-more@all-the-more-with(yanada) [ koʻproq=more ] | V qadrlayman=value-verb .
      also: S (S2-C2-V2-L2 O) M V
    all-the-more.4:
      say: S [ bu=this ] xato=mistake | P2 aniqlik=accuracy haqidagi=about kitobda=book+in | V2 uchragani=appear:uchramoq | L2 uchun=because:uchun | C yanada=all-the-more@all-the-more-with(yanada) kulgili=ludicrous>ironic .
      also: P2 V2 L2 S C
      not: uchragani > uchraydi / uchrab / uchrasa @verb-form-before(uchun,PARTICIPLE)
    all-the-more.5:
      say: P2 tevarak-atrofda=vicinity+in | S2 boshqasi=other | V2 yoʻqligi=none>exist+none | L2 uchun=because:uchun | S bu=this kutubxona=library | E bizga=we+DATIVE | M yanada=all-the-more@all-the-more-with(yanada) [ koʻproq=more ] | V kerak=need .
      also: (P2-S2-V2-L2 S E) M V
    story.1:
      say: P2 shaharga=town+to | V2 kelganiga=arrive:kelmoq | S3 oʻn=ten yil=year | V3 toʻlganda=full+when-link>after | S Mia=mia | O barcha=all doʻstlarini=friend+PLURAL+her | P kechki_ovqatga=dinner+to | V taklif_qildi=invite+PAST .
      clauses: 2=under-3
    story.2:
      say: X toʻgʻri=admittedly , | O sizlarni=you-plural | T koʻp=much>often | V kuttirganman=wait+CAUSATIVE+i , | L2 ammo=but:ammo | T2 bugun=today>tonight | M2 birinchi=first boʻlib=be | V2 keldim=arrive:kelmoq+i .
      clauses: 2=main
    story.3:
      say: P2 bu_yerga=here | M2 begona=stranger:begona boʻlib=as:boʻlib | V2 kelganim=come+i | L2 uchun=because:uchun | S doʻstligingiz=friendship+your | C yanada=all-the-more qadrli=precious:qadrli .
    story.4:
      say: M soʻzsiz=tacit kelishuvga=agreement koʻra=in-accordance-with:koʻra , | S2 Leo=leo | O2 uning=her qoʻl_soatini=watch-noun | M2 bir=one soat=hour oldinga=ahead | V2 surib_qoʻyganini=set-clock:surmoq+that-clause | S hech_kim=nobody | V tilga_olmadi=mention+not+PAST .
      clauses: 2=O
    story.5:
      say: X@address-first qadrli=dear:qadrli Mia=mia , | T har_doim=always:har_doim ham=EMPHASIS | Tb oʻz_vaqtida=on-time>punctual | V kelmasligingiz=come+not+you mumkin=may , | L2 ammo=but:ammo | O2 sizni=you kutishga=wait>wait-noun | T2 doim=always | V2 arzigan=worth:arzimoq .
      clauses: 2=main
  questions:
    - Mia nimani nishonlayotgan edi? | Shaharga kelganiga oʻn yil toʻlganini. | Tugʻilgan kunini. | Yangi studiyasi ochilganini.
    - U nega birinchi boʻlib keldi? | Leo uning soatini surib qoʻygan edi. | U taksida kelgan edi. | Boshqalar adashib qolgan edi.
