understatement:
  title: Az söyleyip çok anlatma
  patterns:
    double-negative:
      name: Tersini yadsıyarak evet deme
      shape:
        - S C+siz değil
        - V+miyor değil
      notes: double-negative negation-after-denied
      forms:
        - imkânsız → imkânsız değil
        - habersiz → habersiz değiliz
        - özlemek → özlemiyor değilim
    dry-irony:
      name: İnce bir ironiyle konuşma
      shape:
        - S pek C sayılmaz
        - S hiç de C değil
      notes: understatement-with(pek_…_sayılmaz) negation-with(hiç_de_…_değil)
  sentences:
    double-negative.1:
      say: T2 yılın=year+of bu=this zamanında=time+at | S2 fiyatların=price+PLURAL+GENITIVE | V2@verb-last dalgalanması=fluctuate+VERBAL_NOUN | C görülmemiş=see+PASSIVE+not>unusual@double-negative [ bir=INDEFINITE ] şey=thing | X değil=not+be .
      clauses: 2=S
      also: S2 (T2 V2) C X
      not: değil > yok / hayır @negation-with(değil) / değiller @verb-agrees
    double-negative.2:
      say: S öneriniz=proposal+your | C değersiz=merit+without@double-negative | X değil=not+be | L2 ama=but | O2 daha=more gerçekçi=realistic bir=INDEFINITE bütçe=budget | V2 gerektiriyor=require>need .
      clauses: 2=main
      not: değersiz değil > değil değersiz @negation-after-denied / değersiz yok @negation-with(değil) / değersız değil @vowel-harmony
    double-negative.3:
      say: S iki=two ailenin=family+of barışması=reconciliation | T şimdi=now bile=even | C imkânsız=impossible@double-negative | X değil=not+be .
      also:
        - T S C X
        - S C X , T
    double-negative.4:
      say: O2 öğrencilik=student:öğrencilik yıllarıma=year+PLURAL+my+to | X2 [ hiç=none ] | O2b özlem=nostalgia | V2 duymadığımı=feel:duymak+not+that-clause+i@double-negative | V söyleyemem=say+can+not+i .
      clauses: 2=O
      also: X2 O2 O2b V2 V
    double-negative.5:
      say: O böyle=such çetin=arduous bir=INDEFINITE yolculuğun=journey+of risklerinden=risk+PLURAL+from | C@double-negative habersiz=unaware | X değiliz=not+be+we@negation-with(değil) .
      also:
        - C X O
        - böyle bir çetin yolculuğun risklerinden habersiz değiliz.
      not: habersiz değiliz > habersiziz değil / habersiziz değiliz @person-ending-on(değil) / habersiz yokuz @negation-with(değil)
    dry-irony.1:
      say: T2 bir=one haftada=week+in | O2 üç=three şemsiye=umbrella | V2@infinitive-last kaybetmek=lose | X [ pek=much:pek>hardly-ironic ] | C şaşmaz=infallible bir=INDEFINITE hafızanın=memory+of kanıtı=proof+its | V sayılmaz=consider-regard+PASSIVE+not>be+hardly-ironic@understatement-with(pek_…_sayılmaz) .
      clauses: 2=S
      also: T2 O2 V2 C (X V)
      not: sayılmaz > saymaz @passive-with(-ıl) / sayılmez @vowel-harmony / sayılmazsın @verb-agrees
    dry-irony.2:
      say: S havalimanı=airport ile=and:ile otoyol=highway arasındaki=between otelimiz=hotel+our | Xb hiç_de=anything-but@understatement-with(hiç_de_…_değil) | C huzurlu=tranquil | X değildi=not+be+PAST .
      also:
        - otoyol ile havalimanı arasındaki otelimiz hiç de huzurlu değildi.
        - Xb C X S
      not: huzurlu değildi > huzurluydu @negative-concord(hiç_de) / huzurlu yoktu @negation-with(değildi) / değildi huzurlu @negation-after-denied
    dry-irony.3:
      say: M@manner-first mesajına=message+your+to bakılırsa=judging-by | S kısa=short>brevity yazmak=write>brevity | X [ pek=much:pek>exactly ] | C en=most güçlü_yanın=strong-point+your | V sayılmaz=consider-regard+PASSIVE+not>be+not@understatement-with(pek_…_sayılmaz) .
      also:
        - (M S) (X C V / C X V / C V X)
        - S X C V , M
      not: mesajına > mesajını / mesajından / mesajın @verb-takes-case(bakılırsa,DATIVE)
    dry-irony.4:
      say: S iki=two havuç=carrot ve=and soğuk=cold bir=INDEFINITE patates=potato | X [ pek=much:pek>hardly-ironic ] | C mükellef=opulent bir=INDEFINITE akşam_yemeği=dinner | V sayılmaz=consider-regard+PASSIVE+not>be+hardly-ironic@understatement-with(pek_…_sayılmaz) .
      also:
        - S C (X V)
        - iki havuç ve bir soğuk patates pek mükellef bir akşam yemeği sayılmaz.
        - soğuk bir patates ve iki havuç pek mükellef bir akşam yemeği sayılmaz.
    dry-irony.5:
      say: S teknik=technical jargonla=jargon+with dolu=full açıklaması=explanation+her , | R [ bir=INDEFINITE ] acemi=beginner için=for | Xb hiç_de=anything-but@understatement-with(hiç_de_…_değil) | C yararlı=helpful | X değildi=not+be+PAST .
      also:
        - R S Xb C X
        - S Xb (R C-X)
    story.1:
      say: T saatler=hour+PLURAL süren=last-verb+PARTICIPLE zahmetli=painstaking bir=INDEFINITE çalışmanın=work-noun:çalışma+of ardından=after:ardından | S Omar=omar , | R Sara'ya=sara+to | O simsiyah=black+completely bir=INDEFINITE doğum_günü=birthday pastası=cake | V sundu=serve:sunmak .
    story.2:
      say: X pek=much:pek>hardly-ironic | C başyapıt=masterpiece | V sayılmaz=consider-regard+PASSIVE+not>be+it | L2 ama=but | S2 ortası=middle+its | C2 büsbütün=entirely:büsbütün lezzetsiz=flavor+without de=also | X2 değil=not+be .
      clauses: 2=main
    story.3:
      say: S Omar=omar | M öfkeyle=indignant | O bir=INDEFINITE dilim=slice | V kesmeye=cut | Vb çalıştı=try:çalışmak | L2 ve=and | S2 bıçak=knife | V2 kırıldı=break-intransitive .
      clauses: 2=main
    story.4:
      say: T derken=then:derken | S Tom=tom , | S2 Sara'nın=sara+GENITIVE | T2 bir=one hafta=week önceden=beforehand | V2 sipariş=order ettiği=order+PART+PARTICIPLE | M kusursuz=impeccable bir=INDEFINITE pastayla=cake+with | V çıkageldi=arrive:çıkagelmek .
      clauses: 2=in-M
    story.5:
      say: T on=ten yıllık=year evlilikten=marriage+from sonra=after | S bu=this felaket=calamity | C büsbütün=wholly beklenmedik=unexpected | X değildi=not+be+PAST , | Xb canım=dear:canım+my .
  questions:
    - Omar bir dilim kesmeye çalışınca ne oldu? | Bıçak kırıldı. | Tabak düştü. | Parmağını kesti.
    - Tom neden pasta getirdi? | Sara sipariş etmişti. | Omar yardım istemişti. | Restoranda artmıştı.

speeches:
  title: Söylevler
  patterns:
    rhetorical-question:
      name: Cevap beklemeyen soru sorma
      shape:
        - hangimiz … V+medi ?
        - S neye yarar ?
        - nasıl V+ebilirim ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: İki karşıtı dengeleme
      shape:
        - S C , S ise C
        - V+mek için değil , V+mek için V
      notes: parallel-halves whereas-with(ise)
  sentences:
    rhetorical-question.1:
      say: S hangimiz=which+our>who+we@rhetorical-question | O zor=difficult bir=INDEFINITE görevi=task ertelemenin=postpone+VERBAL_NOUN+of cazibesine=temptation+to | T [ hiç=never ] | V kapılmadık=succumb:kapılmak+not+we [ ki=EMPHASIS ] ?
      also:
        - S T O V
        - O S T V
      not: cazibesine > cazibesini / cazibesinden / cazibesi @verb-takes-case(kapılmak,DATIVE)
    rhetorical-question.2:
      say: V3 miras=inherit aldığımız=inherit+PART+PARTICIPLE+we | O2 her_şeyi=everything | V2 çarçur=squander edersek=squander+PART+if+we | S gelecek_kuşaklar=posterity | M hakkımızda=about+we | O ne=what@rhetorical-question | V düşünür=think ?
      clauses: 3=in-O2
      also:
        - S , V3 O2 V2 M O V
        - V3 O2 V2 M S O V
        - S M O V , V3 O2 V2
      not: düşünür > düşünür mü @word-not-needed(mü) / düşünürüz / düşünürsün @verb-agrees
    rhetorical-question.3:
      say: S2 işi=work-noun bitirme=finish+VERBAL_NOUN azmi=tenacity | V2 olmadan=without | S büyük=great-degree [ bir=INDEFINITE ] yetenek=talent | O neye=what+to@rhetorical-question | V yarar=use-benefit:yaramak ?
      also:
        - S (S2-V2 O-V)
        - S2 V2 O V S
        - O V S2 V2 S
      not: neye > neyi / nede / neyden @verb-takes-case(yaramak,DATIVE)
    rhetorical-question.4:
      say: O2 böyle=such vicdansız=callous bir=INDEFINITE davranışa=behavior+to | V2 göz_yumup=condone+CONVERB [ da=also>and ] | O kendime=self+to | T hâlâ=still>nevertheless | M nasıl=how@rhetorical-question | C doktor=doctor | V diyebilirim=call-name+can+i ?
      also:
        - O2 V2 (O T M) C V
        - M O2 V2 (O T) C V
        - O2 M V2 (O T) C V
    rhetorical-question.5:
      say: S2 temiz=clean suyun=water+GENITIVE | M2 diğerleri=other:diğer+PLURAL gibi=like-similar | X2 sadece=only | C2 bir=INDEFINITE meta=commodity | V2 olduğuna=be+that-clause | X gerçekten=really | V inanıyor=believe musunuz=QUESTION+you-plural@rhetorical-question ?
      clauses: 2=O
      also:
        - (S2-(M2 X2)-C2-V2 X) V
        - S2 (M2 X2) C2 V2 V X
        - X V S2 (M2 X2) C2 V2
        - S2 X (M2 X2) C2 V2 V
    balanced-opposites.1:
      say: S güven=trust-noun | T [ uzun=long>many ] yıllar=year+PLURAL içinde=in:içinde | V inşa=build edilir=build+PART+PASSIVE | L2 ama=but@parallel-halves | T2 saniyeler=second-time+PLURAL içinde=in:içinde | V2 kaybedilir=lose+PASSIVE .
      clauses: 2=main
      also:
        - T V S L2 T2 V2
        - güven uzun yıllar içinde inşa edilir, saniyeler içinde kaybedilir.
      not: kaybedilir > kaybeder / kaybedilmek / kaybedilen @parallel-halves
    balanced-opposites.2:
      say: S şöhret=fame | C gürültülü=loud ve=and geçicidir=ephemeral+be , | S2 gerçek=genuine dostluk=friendship | L2 [ ise=whereas@parallel-halves ] | C2 sessiz=quiet ve=and kalıcıdır=lasting+be .
      clauses: 2=main
      also: S2 C2 , S L2 C
    balanced-opposites.3:
      say: O2 geçmişe=past-noun+to | V2 ağıt_yakmak=lament | L2 için=so-that | X2 değil=not@parallel-halves , | O3 geleceğe=future+to | V3 hazırlanmak=prepare:hazırlanmak | L3 için=so-that | V geldik=come+we .
      also: O3 V3 L3 V , O2 V2 L2 X2
      not: değil > yok / hayır / değiliz @negation-with(değil)
    balanced-opposites.4:
      say: P yalnızlıkta=solitude+in | O kendimi=self anlamayı=understand+VERBAL_NOUN | V [ öğrendim=learn+i ] , | P2 arkadaşlıkta=companionship+in | L2 [ ise=whereas>and@parallel-halves ] | O2 başkalarını=other+PLURAL anlamayı=understand+VERBAL_NOUN | V2 öğrendim=learn+i .
      clauses: 2=main
      also:
        - O P V , O2 L2 P2 V2
        - yalnızlıkta kendimi, arkadaşlıkta ise başkalarını anlamayı öğrendim.
        - P O V2 , P2 L2 O2
    balanced-opposites.5:
      say: M her=every yeni=new dostla=friend:dost+with | S kederlerimiz=sorrow+PLURAL+our | V azalır=diminish , | S2 sevinçlerimiz=joy+PLURAL+our | V2 çoğalır=multiply@parallel-halves .
      clauses: 2=main
      also:
        - M S2 V2 , S V
        - S M V , S2 V2
      not: çoğalır > çoğaltır @transitive-pair(çoğalmak,çoğaltmak) / çoğalmak @parallel-halves / çoğalırız @verb-agrees
    story.1:
      say: S belediye=town:belediye | O harap=derelict hâldeki=state:hâl+in eski=old köprüyü=bridge | V yıkmayı=demolish | Vb planlıyordu=plan-verb ; | L2 bunun_üzerine=so:bunun_üzerine | S2 Bay_Silva=mr-silva | V3 konuşmak=speak | L3 için=so-that | V2 ayağa_kalktı=stand-up .
      clauses: 2=main 3=under-2
    story.2:
      say: S hanginiz=which+you-plural | T çocukken=child+while | O balık_tutmayı=fish-verb | P o=that köprüde=bridge+at | V öğrenmediniz=learn+not ?
    story.3:
      say: S o=it | T gençliğimizde=youth+our+in | O bize=we+to | V destek=support:destek_olmak oldu=support:destek_olmak+PART , | S2 biz=we de=also>and | T2 yaşlılığında=old-age+its+in | O2 ona=it+to | V2 destek=support:destek_olmak olmalıyız=support:destek_olmak+PART+must .
      clauses: 2=main
    story.4:
      say: T coşkulu=resounding alkışların=applause+PLURAL+of ardından=after:ardından | S biri=someone , | S2 onarımı=repair-noun planlamanın=plan-verb+VERBAL_NOUN+GENITIVE | T2 ne_kadar=how-long | V2 süreceğini=take-time+FUTURE | V sordu=ask .
      clauses: 2=O
    story.5:
      say: S Bay_Silva=mr-silva , | T2 yirmi=twenty yıl=year önce=ago>earlier | V2 bitirdiği=finish+PARTICIPLE+he | O titiz=meticulous teknik_çizimleri=technical-drawing+PLURAL | P çantasından=bag+his+from | V çıkardı=take-out>take .
      clauses: 2=in-O
  questions:
    - Bay Silva dinleyenlere neyi hatırlattı? | Balık tutmayı öğrendikleri günleri. | Okula yürüdükleri günleri. | Büyük bir seli.
    - Çantasında ne vardı? | Onarım çizimleri. | Eşinin fotoğrafları. | Köprüden bir taş.

contracts:
  title: Sözleşmeler
  patterns:
    rights-and-duties:
      name: Hak ve yükümlülükleri belirtme
      shape:
        - S V+me hakkına sahiptir
        - S V+mekle yükümlüdür
      notes: formal-right-with(hakkına_sahiptir) formal-duty-with(yükümlüdür)
      forms:
        - kullanmak → kullanma hakkına sahiptir
        - korumak → korumakla yükümlüdür
    remote-condition:
      name: Uzak bir olasılığı hükme bağlama
      shape:
        - S+in V+mesi hâlinde S V
        - V+ecek olursa S V
      notes: remote-condition-with(hâlinde) subject-as-owner remote-condition-with(-ecek_olursa)
      forms:
        - doğmak → doğması hâlinde
        - ödememek → ödememeniz hâlinde
        - çıkmak → çıkacak olursa
  sentences:
    rights-and-duties.1:
      say: S kiracı=tenant , | O bahçeyi=garden kullanma=use+VERBAL_NOUN hakkına=right-entitlement+to>entitled@formal-right-with(hakkına_sahiptir) | V sahiptir=have>be+entitled | L2 ve=and | O2 bakımını=maintain+its | V2 yapmakla=maintain+PART+with | V2b yükümlüdür=obliged+be@formal-duty-with(yükümlüdür) .
      clauses: 2=main
      not: yapmakla > yapmak / yapmayı / yapmaktan @fixed-pair(-makla,yükümlüdür)
    rights-and-duties.2:
      say: S bütün=all çalışanlar=employee+PLURAL | O laboratuvarın=laboratory+of sıkı=stringent güvenlik=safety kurallarına=rule+PLURAL+to | V riayet=adhere etmekle=adhere+PART+with | Vb yükümlüdür=obliged+be>require@formal-duty-with(yükümlüdür) .
      also: O (S V) Vb
      not: etmekle > etmek / etmeyi / etmekten @fixed-pair(-mekle,yükümlüdür)
    rights-and-duties.3:
      say: S sözleşme=contract , | O2 her=every faturayı=invoice | T2 otuz=thirty gün=day içinde=within | V2 ödememizi=pay+VERBAL_NOUN+we | V şart=stipulate koşmaktadır=stipulate+PART@formal-duty-with(şart_koşmak) .
      clauses: 2=O
      also:
        - S , T2 O2 V2 V
        - (O2 T2) V2 S V
    rights-and-duties.4:
      say: M tek=sole mirasçı=beneficiary olarak=as | O mirası=inheritance kabul=accept veya=or:veya reddetme=refuse+VERBAL_NOUN hakkına=right-entitlement+to@formal-right-with(hakkına_sahipsiniz) | V sahipsiniz=have+you .
      also:
        - O M V
        - mirası, tek mirasçı olarak, kabul veya reddetme hakkına sahipsiniz.
        - O V M
      not: hakkına > hakkını / hakkı / hakkından @verb-takes-case(sahip,DATIVE)
    rights-and-duties.5:
      say: S her=every katılımcı=participant , | S2 araştırmacıların=researcher+PLURAL+GENITIVE | V2 korumakla=protect+with | V2b yükümlü=obliged>duty@formal-duty-with(yükümlü) olduğu=be+PARTICIPLE | O [ bir=INDEFINITE ] anonimlik=anonymity hakkına=right-entitlement+to | V sahiptir=have .
      clauses: 2=in-O
      also: S2 V2 V2b O S V
    remote-condition.1:
      say: S2 taraflardan=party-contract+PLURAL+from birinin=one+GENITIVE>any | O2 sözleşmeden_doğan=contractual yükümlülüklerini=obligation+PLURAL+its | V2 yerine_getirmemesi=fulfill+not+VERBAL_NOUN>fulfill+fail-to | L2 hâlinde=if:hâlinde@remote-condition-with(hâlinde) | S anlaşma=agreement | T derhâl=immediately:derhâl | V sona_erer=end-verb:sona_ermek .
      also:
        - (S (S2 O2)-V2-L2) T V
        - S2 O2 V2 L2 T S V
        - S T V , S2 O2 V2 L2
      not: yerine_getirmemesi > yerine_getirmezse / yerine_getirmemek / yerine_getirmez @subject-as-owner
    remote-condition.2:
      say: O2 krediyi=loan | T2 zamanında=on-time | V2 [ geri=back ] ödememeniz=repay+not+VERBAL_NOUN+you>repay+fail-to+you | L2 hâlinde=if:hâlinde@remote-condition-with(hâlinde) | S ek=additional faiz=interest-money | V tahakkuk=accrue edecektir=accrue+PART+FUTURE .
      also:
        - T2 O2 V2 L2 S V
        - S , (O2 T2) V2 L2 V
        - S V , O2 T2 V2 L2
      not: ödememeniz > ödemezsiniz / ödememenizi / ödemediniz @fixed-pair(-meniz,hâlinde)
    remote-condition.3:
      say: X2@comment-first düşük=low>unlikely bir=INDEFINITE ihtimal=possibility:ihtimal>unlikely+case de=also olsa=be+CONDITIONAL | S2 [ bir=INDEFINITE ] uyuşmazlık=dispute | V2 çıkması=arise:çıkmak+VERBAL_NOUN>dispute | L2 hâlinde=if:hâlinde>case@remote-condition-with(hâlinde) | S bağımsız=independent bir=INDEFINITE uzman=expert | V ara_buluculuk=mediate yapacaktır=mediate+PART+FUTURE .
      also: S , X2 S2 V2 L2 V
    remote-condition.4:
      say: M2 tablonun=painting+of orijinalliği=authenticity+its hakkında=about | S2 [ herhangi_bir=any ] şüphe=doubt-noun | V2 doğması=arise+VERBAL_NOUN | L2 hâlinde=if:hâlinde@remote-condition-with(hâlinde) | O bedelin=price:bedel+of tamamını=whole:tamamı | V iade=refund-verb ederiz=refund-verb+PART+we .
      also: O (M2-S2-V2-L2 V)
      not: doğması > doğar / doğmak / doğmasına @fixed-pair(-ması,hâlinde)
    remote-condition.5:
      say: S alıcılar=buyer+PLURAL | P2 satıştan=sale+from | V2 çekilecek=withdraw+FUTURE olurlarsa=be+if+they@remote-condition-with(-ecek_olursa) | O kaporalarını=deposit+their | M kesin_olarak=irrevocably | V kaybederler=forfeit+they .
      also:
        - (S P2-V2) (O M) V
        - S O M V , P2 V2
    story.1:
      say: S Bay_Silva=mr-silva | O2 kedisini=cat+his | R2 Mia'ya=mia+to | V2 bırakmadan=leave-behind+CONVERB | L2 önce=before | R ona=she+to | O ayrıntılı=detailed bir=INDEFINITE sözleşme=contract | V uzattı=hand-verb .
    story.2:
      say: S kedi=cat | P kanepe=sofa üzerinde=on | C hak_sahibidir=entitled+be , | S2 siz=you:siz de=also>and | O2 kahvaltıyı=breakfast | T2 saat=oclock beşte=five+at | V2 servis=serve etmekle=serve+PART | V2b yükümlüsünüz=obliged+be .
      clauses: 2=main
    story.3:
      say: V2 uyanmamanız=wake-up+not+you>wake-up+fail-to+you | L2 hâlinde=if:hâlinde | S kedi=cat | O şikâyetini=grievance+its | M gecikmeksizin=delay+without | V dile_getirecektir=express+FUTURE .
    story.4:
      say: S Mia=mia | O kurallara=rule+PLURAL+to>obey | M özenle=diligently | V uydu=obey | L2 ve=and | T2 tam=whole:tam bir=one hafta=week boyunca=for-duration | T2b hiç=never | V2 geç=late kalmadı=stay+not>be+she .
      clauses: 2=main
    story.5:
      say: S2 Bay_Silva=mr-silva | V2 dönünce=return+when-link , | S Mia'nın=mia+of>her şaşkın=astonished müşterileri=client+PLURAL | O3 sözleşmeyi=contract | V3 uzatması=prolong+VERBAL_NOUN | L3 için=so-that | R ona=he+to | V yalvardı=beg .
  questions:
    - Sözleşme Mia'dan ne yapmasını istiyordu? | Kahvaltıyı saat beşte vermesini. | Bahçeyi sulamasını. | Her akşam aramasını.
    - Müşteriler sözleşmenin sürmesini neden istedi? | Mia sonunda dakik olmuştu. | Mia fiyatlarını düşürmüştü. | Kediyle oynamayı seviyorlardı.

research:
  title: Araştırma
  patterns:
    to-what-extent:
      name: Bir şeyin ne ölçüde doğru olduğunu söyleme
      shape:
        - S+in O+i ne ölçüde V+diğini V
        - S V+diği ölçüde C
      notes: extent-with(ne_ölçüde) extent-with(-diği_ölçüde) subject-as-owner
    denying-an-inference:
      name: Aceleci bir çıkarımı reddetme
      shape: S+in V+mesi , S+in V+diği anlamına gelmez
      notes: deny-inference-with(anlamına_gelmez) subject-as-owner
      forms:
        - doğru → doğru olduğu anlamına gelmez
        - zararsız → zararsız olduğu sonucuna varılamaz
  sentences:
    to-what-extent.1:
      say: S çalışma=study-noun , | S2 uyku=sleep-noun eksikliğinin=lack-noun+GENITIVE | O2 bilişsel=cognitive yeteneği=ability | M2 ne=what ölçüde=extent+in@extent-with(ne_ölçüde) | V2 etkilediğini=affect+PARTICIPLE | V inceliyor=examine .
      clauses: 2=O
      also:
        - S , S2 M2 O2 V2 V
        - S , O2 S2 M2 V2 V
        - S2 O2 M2 V2 V S
      not: etkilediğini > etkiliyor @indirect-question-with(-diğini) / etkilediği / etkilediğine @verb-takes-case(incelemek,ACCUSATIVE)
    to-what-extent.2:
      say: S2 gürültünün=noise+GENITIVE | O2 balinalar=whale+PLURAL arasındaki=between iletişimi=communication | M2 ne=what ölçüde=extent+in@extent-with(ne_ölçüde) | V2 engellediğini=hinder+PARTICIPLE | T henüz=yet | V bilmiyoruz=know+not+we .
      clauses: 2=O
      also:
        - ((S2 O2)-M2-V2 T) V
        - S2 M2 O2 V2 T V
        - S2 O2 M2 V2 V T
      not: ölçüde > ölçü / ölçüye / ölçüden @fixed-expression(ne_ölçüde)
    to-what-extent.3:
      say: S [ bir=INDEFINITE ] hipotez=hypothesis | X2@particle-before-focus(ancak) ancak=only:ancak | V2 sınanabildiği=test-verb+PASSIVE+can+PARTICIPLE | L2 ölçüde=extent+in@extent-with(-diği_ölçüde) | C yararlıdır=useful+be .
      also: X2 V2 L2 (S C)
      not: sınanabildiği > sınanabilmek / sınanabildi / sınanabiliyor @fixed-pair(-diği,ölçüde)
    to-what-extent.4:
      say: S2 [ kendi=own ] ön_yargılarımın=preconception+PLURAL+my+GENITIVE | O2 sonuçları=result+PLURAL | M2 ne=what derece=degree@extent-with(ne_derece) | V2 çarpıtabileceğini=skew+can+PARTICIPLE | V hafife_almıştım=underestimate+PAST_PERFECT+i .
      clauses: 2=O
      also:
        - S2 M2 O2 V2 V
        - O2 S2 M2 V2 V
    to-what-extent.5:
      say: S tahminlerinizin=forecast:tahmin+PLURAL+your+of doğruluğu=accuracy | O yerel=local meteorolojik=meteorological verilere=data+PLURAL+to | M ne=what ölçüde=extent+in@extent-with(ne_ölçüde) | V bağlı=depend ?
      also:
        - S M O V
        - O M V S
        - O S M V
    denying-an-inference.1:
      say: S iki=two şey=thing arasındaki=between korelasyon=correlation , | S2 birinin=one+GENITIVE | O2 diğerine=other:diğer+to | V2 yol_açtığı=cause+that-clause | V anlamına=meaning+to>mean gelmez=come+not>mean+not@deny-inference-with(anlamına_gelmez) .
      clauses: 2=O
      not: anlamına > anlamı / anlamını / anlamından @fixed-expression(anlamına_gelmez)
    denying-an-inference.2:
      say: S2 seçkin=eminent bir=INDEFINITE profesörün=professor+GENITIVE | O2 bir=INDEFINITE teoriyi=theory | V2@verb-last desteklemesi=support+VERBAL_NOUN , | S3 [ onun=it+GENITIVE ] | C3 doğru=correct | V3 olduğu=be+that-clause | V anlamına=meaning+to>mean gelmez=come+not>mean+not@deny-inference-with(anlamına_gelmez) .
      clauses: 2=S 3=O
      also: O2 S2 V2 , S3 C3 V3 V
      not: olduğu > olduğunu / olduğuna / oldu @fixed-pair(-duğu,anlamına_gelmez)
    denying-an-inference.3:
      say: S değişim=change-noun | C neredeyse=almost fark_edilmez=imperceptible [ düzeyde=degree:düzey+at+be ] | L2 ama=but | M2 bundan=this+from | O3 [ onu=it ] | V3 görmezden_gelebileceğimiz=ignore+can+that-clause+we | S2 sonucu=result>follow-logically | V2 çıkmaz=exit+not>follow-logically+not@deny-inference-with(sonucu_çıkmaz) .
      clauses: 2=main 3=in-S2
      also: S C L2 O3 V3 S2 (M2 V2)
    denying-an-inference.4:
      say: S2 bu=this eserlerin=artifact+PLURAL+GENITIVE | P2 burada=here | V2@verb-last bulunması=find+PASSIVE+VERBAL_NOUN , | P3 burada=here | V3 yapıldıklarını=make+PASSIVE+that-clause+they | V kanıtlamaz=prove+not@deny-inference-with(kanıtlamaz) .
      clauses: 2=S 3=O
      also: P2 S2 V2 , P3 V3 V
      not: yapıldıklarını > yapıldıkları / yapıldıklarına @verb-takes-case(kanıtlamak,ACCUSATIVE) / yapıldılar @that-clause-with(-dıklarını)
    denying-an-inference.5:
      say: M böyle=such cılız=meager kanıtlardan=evidence+PLURAL+from | S2 bu=this katkı_maddesinin=food-additive+GENITIVE | C2 zararsız=harmless | V2 olduğu=be+that-clause | V sonucuna=result+to>conclude varılamaz=arrive+PASSIVE+can+not>conclude+can+not+one-general@deny-inference-with(sonucuna_varılamaz) .
      clauses: 2=O
      also: bu katkı maddesinin zararsız olduğu sonucuna böyle cılız kanıtlardan varılamaz.
    story.1:
      say: S Nina=nina , | S2 rengin=color+GENITIVE | O2 arıların=bee+PLURAL+of davranışını=behavior | M2 ne=what derece=degree>extent | V2 etkilediğini=influence-verb+PARTICIPLE | V ölçüyordu=measure .
      clauses: 2=O
    story.2:
      say: S sonuçları=result+PLURAL+her | C kesin=unequivocal | V görünüyordu=seem | L2 çünkü=because | S2 neredeyse=almost her=every arı=bee | P2 Sara'nın=sara+of çitinin=fence+her+of yanındaki=next-to mavi=blue çiçeklere=flower+PLURAL+to | V2 uçuyordu=fly .
    story.3:
      say: P2 orada=there | V2@verb-last toplanmaları=gather+VERBAL_NOUN+they , | O3 maviyi=blue | V3 tercih=prefer ettiklerini=prefer+PART+that-clause+they | V kanıtlamaz=prove+not .
      clauses: 2=S 3=O
    story.4:
      say: S2 Sara'nın=sara+of küçük=small kızının=daughter+her+GENITIVE | R2 arılara=bee+PLURAL+to | M2 gizli_gizli=surreptitiously | O2 şekerli=sugar+with su=water | V2 ikram=serve:ikram_etmek ettiği=serve:ikram_etmek+PART+that-clause | V ortaya_çıktı=turn-out .
      clauses: 2=S
    story.5:
      say: S Nina=nina | O metodolojisini=methodology+her | V gözden_geçirdi=revise | L2 ve=and | P2 yayımlanan=publish+PASSIVE+PARTICIPLE makalede=article+in | R2 en=most genç=young meslektaşına=colleague:meslektaş+her+to | V2 teşekkür=thank etti=thank+PART .
      clauses: 2=main
  questions:
    - Arılar neden çitin yanında toplanıyordu? | Bir çocuk onlara şekerli su veriyordu. | Mavi çiçekleri tercih ediyorlardı. | Orada rüzgâr yoktu.
    - Nina makalesinde kime teşekkür etti? | Sara'nın kızına. | Profesörüne. | Bay Silva'ya.

diplomacy:
  title: Diplomasi
  patterns:
    softened-disagreement:
      name: Kibarca karşı çıkma
      shape:
        - … ama acaba S V+mez mi ?
        - … ama V+diğinden emin değilim
      notes: soften-with(acaba) soften-with(emin_değilim) contrast-with(ama)
    tactful-refusal:
      name: Nezaketle reddetme
      shape:
        - … ama ne yazık ki V
        - V+mekle birlikte maalesef V+emiyoruz
      notes: tactful-refusal-with(ne_yazık_ki) although-with(-mekle_birlikte)
      forms:
        - olmak → olmakla birlikte
        - hazırlamak → seve seve hazırlardım ama
  sentences:
    softened-disagreement.1:
      say: V saygısızlık_etmek_istemem=with-all-due-respect | L2 ama=but | X2 [ acaba=wonder:acaba@soften-with(acaba) ] | S2 bu=this taktik=tactic | M2 biraz=somewhat | V2 ters_tepmez=counterproductive:ters_tepmek+not mi=QUESTION>whether ?
      clauses: 2=main
      also: V L2 S2 (X2 M2-V2)
      not: mi > mı / mu @vowel-harmony / misiniz @verb-agrees
    softened-disagreement.2:
      say: O hayal_kırıklığını=frustration+your | V anlıyorum=understand+i | L2 ama=but | S3 [ onun=he+GENITIVE ] | M3 kötü_niyetle=malice+with | V3 davrandığından=act+that-clause+ABLATIVE | C2@soften-with(emin_değilim) emin=certain | X2 değilim=not+be+i@negation-with(değil) .
      clauses: 2=main 3=O2
      also: O V L2 C2 X2 S3 M3 V3
      not: davrandığından > davrandığını / davrandığı / davrandı @verb-takes-case(emin,ABLATIVE)
    softened-disagreement.3:
      say: X [ pekâlâ=quite-possibly ] | C haklı=right-person | V olabilirsin=be+may+you@soften-with(olabilirsin) | L2 ama=but | S2 daha=more uzlaşmacı=conciliatory bir=INDEFINITE üslup=tone | R2 bize=we+to | M2 daha=more çok=much | V2 yardımcı=help:yardımcı_olmak olmaz=help:yardımcı_olmak+PART+not mı=QUESTION ?
      clauses: 2=main
      also:
        - X C V L2 R2 S2 M2 V2
        - X C V L2 S2 M2 V2 R2
        - C V X L2 S2 R2 M2 V2
      not: mı > mi / mu @vowel-harmony / mıyız @verb-agrees
    softened-disagreement.4:
      say: S [ biz=we ] | O konuya=matter+to | M biraz=slightly farklı=differently@soften-with(biraz) | V bakıyoruz=look+we>see | L2 çünkü=because | S2 tek=sole kaygımız=concern+our | C2 kârlılık=profitability | X2 değil=not+be .
      also:
        - (S O) M V L2 (S2 C2) X2
        - (S O) M V , (S2 C2) X2 L2
        - biz konuya biraz farklı bakıyoruz, tek kaygımız kârlılık değil.
    softened-disagreement.5:
      say: X belki=perhaps@soften-with(belki) | V yanılıyorum=mistaken:yanılmak+be+i | L2 ama=but | S2 bu=this rakamlar=figure-number+PLURAL | O2 iddianızı=claim-noun+your | V2 doğruluyor=substantiate | V2b [ gibi=like-similar ] görünmüyor=seem+not .
      clauses: 2=main
      also:
        - X V L2 O2 S2 V2 V2b
        - V X L2 S2 O2 V2 V2b
    tactful-refusal.1:
      say: M2 cömert=generous teklifiniz=proposition+your için=for | V2 minnettar=appreciate olmakla=appreciate+PART+with | L2 birlikte=together>although | X ne_yazık_ki=unfortunately:ne_yazık_ki>regret@tactful-refusal-with(ne_yazık_ki) | O [ onu=it ] | V geri_çevirmek=decline | Vb zorundayım=must+i .
      also:
        - M2 V2 L2 O (X V-Vb)
        - X , M2 V2 L2 O V Vb
      not: olmakla > olmak / olmaya / olmaktan @fixed-pair(-makla,birlikte)
    tactful-refusal.2:
      say: T2 bu=this yıl=year | R2 festivalinize=festival+your+to | V2 mali_destek=subsidize sağlayacak=subsidize+PART+PARTICIPLE | V2b durumda=situation+in>able olmadığımızı=be+not+that-clause+we | M üzülerek=regret+CONVERB@tactful-refusal-with(üzülerek) | V bildiririz=report-verb+we>regret+we .
      clauses: 2=O
      also: ((T2 R2)-V2-V2b M) V
      not: olmadığımızı > değiliz @that-clause-with(olmadığımızı) / olmadığımız / olmadığımıza @verb-takes-case(bildirmek,ACCUSATIVE)
    tactful-refusal.3:
      say: S güveniniz=trust-noun+your | O beni=i | V duygulandırdı=touched:duygulandırmak | L2 ama=but | C3 aracı=intermediary | V3 olmamayı=be+not+VERBAL_NOUN>act+not | V2 tercih=prefer@tactful-refusal-with(-mamayı_tercih_ederim) ederim=prefer+PART+i .
      clauses: 2=main 3=O2
      also: O S V L2 C3 V3 V2
    tactful-refusal.4:
      say: O antolojiyi=anthology | M seve_seve=gladly | V yayıma_hazırlardım=edit+i | L2 ama=but | X2 maalesef=unfortunately@tactful-refusal-with(maalesef) | S2 programım=schedule+my | C2 dolu=full+be .
      clauses: 2=main
      also: (O M) V L2 (X2 S2 C2 / S2 X2 C2 / S2 C2 X2)
    tactful-refusal.5:
      say: T2 gelecekte=future+in>future-adj | O2 iş_birliğine=collaboration+to | V2 karşı=averse olmamakla=be+not+with | L2 birlikte=together>although | O bu=this koşulları=terms | X maalesef=unfortunately@tactful-refusal-with(maalesef) | V kabul=accept edemiyoruz=accept+PART+can+not+we .
      also:
        - T2 O2 V2 L2 (X O-V)
        - X , T2 O2 V2 L2 O V
      not: olmamakla > olmamak / değiliz / olmamaya @fixed-pair(-makla,birlikte)
    story.1:
      say: O2 kendini=self | C2 gitar=guitar virtüözü=virtuoso | V2 sayan=consider-regard+PARTICIPLE | S Omar=omar , | T3 her=every akşam=evening | P3 Tom'un=tom+of restoranında=restaurant+his+in | V3 çalmayı=play-music | V teklif=offer etti=offer+PART .
      clauses: 2=in-S 3=O
    story.2:
      say: O2 teklifine=offer-noun+your+to | V2 değer=value-verb vermekle=value-verb+PART+with | L2 birlikte=together>although | O aileni=family+your | M senin=your varlığından=companionship:varlık+your+from | V mahrum=deprive edemem=deprive+PART+can+not+i .
    story.3:
      say: C çok=very düşüncelisin=thoughtful+be+you | L2 ama=but | O2 fedakârlığımızı=sacrifice+our | X2 belki_de=perhaps | M2 biraz=slightly | V2 gözünde_büyütüyorsun=overestimate+you .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T sonunda=finally , | S2 Omar'ın=omar+of hüzünlü=melancholy şarkılarının=song+PLURAL+GENITIVE | T2 bir_keresinde=once:bir_keresinde | O2 iki=two müşteriyi=customer | V2 ağlattığını=cry+CAUSATIVE+that-clause | V itiraf=confess etti=confess+PART .
      clauses: 2=O
    story.5:
      say: S Omar=omar | T artık=now:artık | Tb sadece=only kapanış_saatinde=closing-time+at | V çalıyor=play-music , | S2 misafirler=guest+PLURAL de=also>and | T2 dakikalar=minute+PLURAL içinde=within | V2 dağılıyor=disperse .
      clauses: 2=main
  questions:
    - Tom başta neden reddetti? | Omar'ın şarkıları müşterileri ağlatmıştı. | Omar çok fazla para istiyordu. | Restoran fazla küçüktü.
    - Omar artık ne zaman çalıyor? | Kapanış saatinde. | Öğle yemeğinde. | Yalnızca doğum günlerinde.

literature:
  title: Edebiyat
  patterns:
    setting-a-scene:
      name: Sahneyi betimleme
      shape:
        - S P V+iyor , S V+iyordu
        - P S V+iyordu
      notes: imperfective-for-ongoing place-first repeat-left-out
      forms:
        - ışıldıyordu, yankılanıyordu → ışıldıyor, yankılanıyordu
        - tünemek → tünemişti
    foreshadowing:
      name: Olacakları sezdirme
      shape:
        - S V+ecekti
        - V+eceğini nereden bilebilirdi ?
      notes: foreshadow-with(-ecekti) content-before-verb
      forms:
        - anlamak → anlayacaktı
        - olmak → olacaktı
  sentences:
    setting-a-scene.1:
      say: S göl=lake | P ay_ışığında=moonlight+in | V ışıldıyor=shimmer@repeat-left-out , | S2 uzak=distant bir=INDEFINITE çanın=bell+of sesi=noise:ses+its | P2 vadide=valley+in | V2 yankılanıyordu=echo-verb+IMPERFECT@imperfective-for-ongoing .
      clauses: 2=main
      also: (S P) V , (S2 P2) V2
      not: yankılanıyordu > yankılanıyordı @vowel-harmony / yankılandıyor @word-before-word(-yor,-du) / yankılanıyordum @verb-agrees
    setting-a-scene.2:
      say: P@place-first meyve_bahçesinin=orchard+of sonunda=end+its+at , | S köhne=rickety tahta=wooden merdivenli=staircase+with , gösterişsiz=austere bir=INDEFINITE ev=house | V duruyordu=stand+IMPERFECT@imperfective-for-ongoing .
      also:
        - S (P V)
        - meyve bahçesinin sonunda gösterişsiz, köhne tahta merdivenli bir ev duruyordu.
      not: sonunda > sonuna / sonu @location-case(LOCATIVE) / sonda @possessive-ending
    setting-a-scene.3:
      say: P2 dışarıda=outside-adv | S2 fırtına=gale | V2 eserken=blow+while | P içeride=inside-adv | S yolcular=traveler+PLURAL | Pb titrek=flicker:titrek bir=INDEFINITE mumun=candle+of etrafında=around | V birbirine_sokuluyordu=huddle+IMPERFECT@imperfective-for-ongoing .
      also: (P2 S2) V2 (P S Pb) V
      not: eserken > eserkan @word-never-changes(-ken) / estiken / esmekken @verb-form-before(-ken,HABITUAL)
    setting-a-scene.4:
      say: P@place-first uyuyan=sleep+PARTICIPLE şehrin=town+of çok=much>high yukarısında=up+at>over , | S yalnız=solitary bir=INDEFINITE baykuş=owl | Pb süslü=ornate bir=INDEFINITE demir=iron balkona=balcony+to | V tünemişti=perch+PAST_PERFECT@lasting-state(-mişti) .
      also:
        - (P S Pb) V
        - uyuyan şehrin çok yukarısında, yalnız bir baykuş süslü demir bir balkona tünemişti.
    setting-a-scene.5:
      say: S sular=water+PLURAL>tide | V çekiliyor=ebb@repeat-left-out , | S2 boş=empty liman=harbor | O2 tuz=salt | V2 kokuyordu=smell+IMPERFECT@imperfective-for-ongoing .
      clauses: 2=main
      also: S V , O2 V2 S2
    foreshadowing.1:
      say: S2 bu=this önemsiz_şeyin=trifle+GENITIVE | O2 hayatının=life+her+of akışını=course-direction | V2 değiştireceğini=change+FUTURE+that-clause@foreshadow-with(-eceğini) | M nereden=where-from>not | V bilebilirdi=know+can+she@rhetorical-question ?
      clauses: 2=O
      also:
        - M V S2 O2 V2
        - O2 S2 V2 M V
      not: değiştireceğini > değiştirecek @that-clause-with(-eceğini) / değiştireceği @verb-takes-case(bilmek,ACCUSATIVE) / değişeceğini @transitive-pair(değişmek,değiştirmek)
    foreshadowing.2:
      say: T yıllar=year+PLURAL sonra=later | O [ onun=her ] esrarengiz=inscrutable gülümsemesini=smile-noun+her | V hatırlayacak=remember+FUTURE+he | L2 [ ve=and ] | O2 anlamını=meaning+its | T2 sonunda=finally | V2 kavrayacaktı=understand:kavramak+FUTURE+PAST@foreshadow-with(-acaktı) .
      clauses: 2=main
      also: (T O) V L2 (O2 T2) V2
      not: kavrayacaktı > kavrayacakdı @form-by-previous-sound(-tı) / kavradıacak @word-before-word(-acak,-tı) / kavrayecekti @vowel-harmony
    foreshadowing.3:
      say: S2 hafif=gentle yağmurun=rain+GENITIVE , | C2 yüzyılın=century+of selinin=flood+of habercisi=herald | V2 olduğu=be+that-clause>herald+that-clause | T o_zaman=at-that-time | P hiçbirimizin=nobody:hiçbiri+we+of aklına=mind:akıl+to>suspect | V gelmemişti=come+not+PAST_PERFECT>suspect@foreshadow-with(aklına_gelmemişti) .
      clauses: 2=S
      also:
        - T S2 C2 V2 P V
        - (T P) V S2 C2 V2
        - S2 C2 V2 P (T V)
    foreshadowing.4:
      say: S bu=this>it , | T2 aileleri=family+PLURAL+their arasındaki=between dargınlıktan=rift+from önce=before | M2 birlikte=together | V2 geçirdikleri=spend-time+PARTICIPLE+they | C son=last yaz=summer | V olacaktı=be+FUTURE+PAST@foreshadow-with(-acaktı) .
      clauses: 2=in-C
      also:
        - T2 M2 V2 C (S V)
        - T2 S , M2 V2 C V
      not: olacaktı > olacakdı @form-by-previous-sound(-tı) / olecekti @vowel-harmony / olacaktık @verb-agrees
    foreshadowing.5:
      say: S zaman=time | O beni=i | T eninde_sonunda=eventually | V haklı=right-person>vindicate çıkaracaktı=vindicate+FUTURE+PAST@foreshadow-with(-acaktı) | L2 ama=but | T2 o=that akşam=evening | S2 uyarım=warning+my | M2 alayla=derision+with | V2 karşılandı=receive:karşılamak+PASSIVE .
      clauses: 2=main
      also: (S O T) V L2 (T2 S2) M2 V2
    story.1:
      say: P nehrin=river+of üzerine=over | S sis=fog | V çökmüştü=lie:çökmek ; | S2 mahzun=forlorn bir=INDEFINITE karaltı=figure-person | V2 oturmuş=sit , | O3 son=last otobüsü=bus | V3 bekliyordu=wait .
      clauses: 2=main 3=main
    story.2:
      say: S bu=this>it , | S3 dokuz=nine yayınevinin=publisher+GENITIVE | T3 çoktan=already:çoktan | V3 reddettiği=reject+PARTICIPLE | O2 romanını=novel+his | V2 kara_kara_düşünen=brood+PARTICIPLE | C Leo'ydu=leo+be+PAST .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: O müsveddeyi=manuscript , | T3 bir=one hafta=week içinde=within | V3 geri=back döneceğini=return+FUTURE+that-clause | V2 bilmeden=know+without | P bankın=bench+of üstünde=on | V bıraktı=leave-behind+he .
      clauses: 3=O2
    story.4:
      say: S otobüs=bus şoförü=driver | O onu=it | V buldu=find , | T2 bir_gecede=overnight | V2 okudu=read | L3 ve=and | R3 editör=editor olan=be+PARTICIPLE kızına=daughter+his+to | V3 verdi=give>hand-verb .
      clauses: 2=main 3=main
    story.5:
      say: S müsvedde=manuscript>it , | M bir=INDEFINITE sözleşmeyle=contract+with ve=and | S2 şoförün=driver+GENITIVE | O2 devamını=sequel+its | V2 talep=demand ettiği=demand+PART+PARTICIPLE | Mb bir=INDEFINITE notla=note+with | V geri=back döndü=return .
      clauses: 2=in-Mb
  questions:
    - Leo müsveddesini nerede bıraktı? | Bir bankın üstünde. | Otobüste. | Kütüphanede.
    - Editör kimdi? | Şoförün kızı. | Şoförün eşi. | Mia'nın bir arkadaşı.

layers:
  title: Katmanlar
  patterns:
    nested-clauses:
      name: Bir düşünceyi başka birinin içine yerleştirme
      shape:
        - … V+en S+in V+diğini V
        - … V+diği S+in V+diğini V
      notes: nested-clauses relative-before-noun content-before-verb
    the-aside:
      name: Araya söz sıkıştırma
      shape:
        - S , … V , … V
        - S , ki … V , … V
      notes: extra-information verb-last
      forms:
        - söylemek gerekir ki
        - hatırlayacağınız gibi
        - abartmıyorum
  sentences:
    nested-clauses.1:
      say: R3 bize=we+to | O3 bu=this antika=antique saati=clock | V3 satan=sell+PARTICIPLE@nested-clauses | S2 adamın=man+GENITIVE , | O2 kökenine=origin+its+to dair=about:dair bütün=whole hikâyeyi=story | V2 uydurduğundan=fabricate+that-clause+ABLATIVE | V şüpheleniyorum=suspect+i .
      clauses: 2=O 3=in-S2
      also: O3 R3 V3 S2 , O2 V2 V
      not: satan adamın > sattığı adamın @word-for-this-sense(satan,sattığı) / satan adamı / satan adama @subject-as-owner
    nested-clauses.2:
      say: S küratör=curator , | S3 müzenin=museum+GENITIVE | V3 satın_aldığı=buy:satın_almak+PARTICIPLE@nested-clauses | S2 vazonun=vase+GENITIVE | C2 [ bir=INDEFINITE ] taklit=copy-imitation | V2 olduğunu=be+that-clause | V itiraf=admit etti=admit+PART .
      clauses: 2=O 3=in-S2
      also: S3 V3 S2 C2 V2 (S V)
      not: satın_aldığı vazonun > satın_alan vazonun @word-for-this-sense(aldığı,alan) / satın_aldığı vazoyu / satın_aldığı vazoya @subject-as-owner
    nested-clauses.3:
      say: T3 dün=yesterday | S3 kamyonları=truck+PLURAL+their | V3 çarpışan=collide+PARTICIPLE@nested-clauses | S2 şoförlerin=driver+PLURAL+GENITIVE | T2 hâlâ=still | P2 hastanede=hospital+in | V2 olup=be+CONVERB>be+whether olmadığını=be+not+PARTICIPLE>be+whether | V biliyor=know musun=QUESTION+you ?
      clauses: 2=O 3=in-S2
      also: ((T3 S3)-V3-S2-T2-P2-V2 V)
    nested-clauses.4:
      say: S3 editörümün=editor+my+GENITIVE | C3 gereksiz=superfluous | V3 bulduğu=find+PARTICIPLE>consider-regard@nested-clauses | S2 bölümün=chapter+GENITIVE | C2 okurların=reader+PLURAL+of gözdesi=favorite:gözde | V2 olmasına=become+VERBAL_NOUN+that-clause | V seviniyorum=glad:sevinmek+be+i .
      clauses: 2=O 3=in-S2
      also: V S3 C3 V3 S2 C2 V2
      not: bulduğu > bulan @word-for-this-sense(bulduğu,bulan) / buldu / bulduğum @subject-as-owner
    nested-clauses.5:
      say: S doktorlar=doctor+PLURAL , | M3 [ çok=very>too ] az=little-amount | V3 uyuyan=sleep+PARTICIPLE@nested-clauses | S2 insanların=people+GENITIVE | M2 enfeksiyonlara=infection+PLURAL+to | C2 daha=more yatkın=prone | V2 olduğu=be+that-clause | L2 konusunda=about:konusunda>that-clause | V uyarıyor=warn .
      clauses: 2=O 3=in-S2
      also: M3 V3 S2 M2 C2 V2 L2 (S V)
    the-aside.1:
      say: S karar=decision , | V2@extra-information söylemek=say gerekir=must:gerekmek [ ki=that-clause@extra-information ] , | M fazla=too çabuk=quickly:çabuk ve=and | Mb hiçbir=any:hiçbir istişare=consultation olmadan=without | V alındı=take+PASSIVE>make .
      also:
        - V2 S M Mb V
        - karar, söylemek gerekir ki, hiçbir istişare olmadan ve fazla çabuk alındı.
        - söylemek gerekir ki karar hiçbir istişare olmadan ve fazla çabuk alındı.
      not: söylemek > söylüyor / söylemeyi / söylemeye @verb-form-before(gerekir,INFINITIVE)
    the-aside.2:
      say: S ağabeyim=older-brother+my , | L2 [ ki=RELATIVE@extra-information ] | X2 bu_arada=incidentally | O2 uzun=long konuşmalardan=speech+PLURAL+from | V2@verb-last nefret=abhor eder=abhor+PART , | T neredeyse=almost iki=two saat=hour | V konuştu=speak .
      clauses: 2=in-S
      also:
        - S , L2 O2 (X2 V2) , T V
        - S T V , L2 X2 O2 V2
      not: konuşmalardan > konuşmaları / konuşmalara / konuşmalar @verb-takes-case(nefret_etmek,ABLATIVE)
    the-aside.3:
      say: S dağ=mountain yolu=road , | X2 muhtemelen=probably | V2 hatırlayacağınız=remember+PARTICIPLE+you | L2 gibi=like-similar>as@extra-information , | T kışın=winter+in | C tehlikeli=treacherous olmasıyla=be+VERBAL_NOUN+with | V bilinir=know+PASSIVE>notoriously .
      also:
        - X2 V2 L2 , S T C V
        - S T C V , X2 V2 L2
        - (S T) , X2 V2 L2 , C V
        - X2 V2 L2 , T S C V
      not: hatırlayacağınız > hatırlayacaksınız / hatırlamak / hatırlayacağınızı @verb-form-before(gibi,PARTICIPLE)
    the-aside.4:
      say: S annesine=mother+her+to benzerliği=resemblance+her , | V2@extra-information abartmıyorum=exaggerate+not+i@negative-in-verb , | X gerçekten=really | C ürkütücü=uncanny+be .
      also:
        - V2 , (S X) C
        - S X C , V2
        - S X , V2 , C
    the-aside.5:
      say: S yöntemimiz=method+our , | L2 [ eğer=if ] | O2 [ buna=this+to>it ] | C2 yöntem=method | V2@verb-last denebilirse=call-name+PASSIVE+can+if@extra-information , | T başlangıçta=at-first | C oldukça=rather gelişigüzeldi=haphazard+be+PAST .
      also:
        - L2 O2 C2 V2 , (S T) C
        - (S T) , L2 O2 C2 V2 , C
        - (S T) C , L2 O2 C2 V2
        - S , O2 C2 V2 L2 , T C
    story.1:
      say: S Leo=leo , | R3 karakterlerine=character-story+PLURAL+his+to | V3 ilham=inspire veren=inspire+PART+PARTICIPLE | S2 arkadaşlarının=friend+PLURAL+his+GENITIVE | O2 kendi=own portrelerine=portrait+PLURAL+their+to | V2 içerleyeceğinden=resent+FUTURE+that-clause | V korkuyordu=fear-verb .
      clauses: 2=O 3=in-S2
    story.2:
      say: S roman=novel , | V2@extra-information itiraf=admit etmek=admit+PART gerekir=must:gerekmek ki=that-clause , | O onların=their bütün=all tuhaf_huylarını=idiosyncrasy+PLURAL | M ayrıntılarıyla=in-detail | V anlatıyordu=describe .
    story.3:
      say: C3 kibirli=haughty kraliçesinin=queen+his+of esin_kaynağı=model-original | V3 olan=be+PARTICIPLE | S2 Bayan_Novak=ms-novak | M2 kendisiyle=he:kendisi+with | V2 görüşmek=see:görüşmek | V2b isteyince=want+when-link>ask-request | S Leo=leo>his | V dehşete=consternation+to düştü=fall .
      clauses: 3=in-S2
    story.4:
      say: X@comment-first bence=opinion:bence+my>i+think | S2 herkesin=everyone+GENITIVE | C2 zor=difficult biri=someone | V2 dediği=call-name+PARTICIPLE | S kraliçe=queen , | C sizin=your:sizin tek=sole aklı_başında=sensible karakteriniz=character-story+your+be .
      clauses: 2=in-S
    story.5:
      say: T sonra=then , | O2 tek=only-adj bir=INDEFINITE sitem=reproach sözü=word:söz | V2 etmeden=say:etmek+without | R ona=he+to | O kırk=forty yazım=spelling hatasından=mistake+from oluşan=contain:oluşmak+PARTICIPLE bir=INDEFINITE liste=list | V uzattı=hand-verb+she .
  questions:
    - Bayan Novak kraliçeyi nasıl buldu? | Aklı başında. | Zalim. | Sıkıcı.
    - Leo'ya ne verdi? | Bir hata listesi. | Avukatından bir mektup. | İmzalaması için bir kitap.

near-misses:
  title: Kıl payı
  patterns:
    deciding-factor:
      name: Her şeyi değiştiren etkeni belirtme
      shape: S olmasaydı S V+rdi
      notes: were-it-not-with(olmasaydı) unreal-result-with(-rdi)
      forms: ödenek → ödenek olmasa, ödenek olmasaydı
    on-the-verge:
      name: Olmasına ramak kalma
      shape:
        - S V+mek üzere
        - S …-in eşiğinde
      notes: on-the-verge-with(üzere) on-the-verge-with(eşiğinde)
      forms:
        - ağlamak → ağlamak üzereydi
        - çöküş → çöküşün eşiğinde
  sentences:
    deciding-factor.1:
      say: S2 yıllık=annual ödenek=subsidy | V2 olmasaydı=be+not+if@were-it-not-with(olmasaydı) | S tiyatro=theater | T çoktan=long-ago | V kapanmış=close:kapanmak olurdu=be .
      also:
        - S (S2-V2 T-V)
        - S2 V2 T (S V)
      not: olmasaydı > değilse / olmazsa / olmadı @were-it-not-with(olmasaydı)
    deciding-factor.2:
      say: S2 [ sizin=your:sizin ] bilgece=wise öğüdünüz=counsel+your | V2 olmasaydı=be+not+if@were-it-not-with(olmasaydı) | O o=that sözleşmeyi=contract | V imzalayacaktım=sign+i .
      also: O (S2-V2 V)
      not: imzalayacaktım > imzalayacağım / imzaladım / imzalıyorum @unreal-result-with(-acaktı)
    deciding-factor.3:
      say: S2 günlük=daily bulaşık=dishes [ yıkama=wash+VERBAL_NOUN ] angaryası=drudgery | V2 olmasa=be+not+if@were-it-not-with(olmasa) | S işim=job+my | C mükemmel=perfect | V olurdu=be .
      also: S (S2-V2 C-V)
    deciding-factor.4:
      say: S2 kalecimizin=goalkeeper+our+of olağanüstü=remarkable:olağanüstü çevikliği=agility | V2 olmasaydı=be+not+if>without@were-it-not-with(olmasaydı) | O finali=final-match | V kaybederdik=lose-game:kaybetmek+we .
      also: O (S2-V2 V)
      not: kaybederdik > kaybettik / kaybedeceğiz / kaybediyoruz @unreal-result-with(-erdi)
    deciding-factor.5:
      say: S2 çekingenliği=timidity+his | V2 olmasa=be+not+if@were-it-not-with(olmasa) | O müziğe=music+to yatkınlığını=aptitude+his | S herkes=everyone | V bilirdi=know .
      also:
        - (S2-V2 O S) V
        - (O S) V S2 V2
    on-the-verge.1:
      say: S2 şirket=company | P2 çöküşün=collapse-noun+of eşiğindeyken=verge+at+be+when-link@on-the-verge-with(eşiğinde) | S@subject-first bir=INDEFINITE hayırsever=philanthropist | O borçlarını=debt+PLURAL+its | V ödedi=pay .
      also:
        - S2 P2 O S V
        - S , S2 P2 O V
      not: çöküşün > çöküşe / çöküşten / çöküşte @postposition-takes-case(eşiğinde,GENITIVE)
    on-the-verge.2:
      say: S bu=this nehirler=river+PLURAL | T eskiden=formerly , | T2 şimdi=now | P2 yok_olmanın=extinction+of eşiğinde=verge+at@on-the-verge-with(eşiğinde) | V2 olan=be+PARTICIPLE | M balıklarla=fish+PLURAL+with | V kaynardı=teem .
      clauses: 2=in-M
      also:
        - T S , T2 P2 V2 M V
        - S , T2 P2 V2 M (T V)
    on-the-verge.3:
      say: O2 asistanımı=assistant+my | V2 azarlamak=rebuke | V2b üzereyken=about-to+when-link>verge+be+when-link@on-the-verge-with(üzere) | O [ kendi=own ] hatamı=mistake+my | V fark=notice ettim=notice+PART+i .
      also: O (O2-V2-V2b V)
      not: azarlamak > azarlamaya / azarlamayı / azarlıyorum @verb-form-before(üzere,INFINITIVE)
    on-the-verge.4:
      say: T yıllar=year+PLURAL süren=last-verb+PARTICIPLE varsayımların=conjecture+PLURAL+of ardından=after:ardından | S bilim_insanları=scientist+PLURAL | O gizemi=mystery | V çözmek=unravel | Vb üzere=about-to>verge+be@on-the-verge-with(üzere) .
      also:
        - (T S O) V Vb
        - S O V Vb T
      not: çözmek > çözmeye / çözmenin / çözmeyi @verb-form-before(üzere,INFINITIVE)
    on-the-verge.5:
      say: O habere=news+to | M o_kadar=so-degree | V sevinmişti=elated:sevinmek+be+she | L2 ki=that-clause | V2 ağlamak=cry>tear | V2b üzereydi=about-to+PAST>verge+be@on-the-verge-with(üzere) .
      also: M V L2 O , V2 V2b
    story.1:
      say: S2 Tom=tom | V2 uykuya_dalmak=fall-asleep:uykuya_dalmak | V2b üzereyken=about-to+when-link>verge+be+when-link | S köpeği=dog+his | M deli_gibi=hysterically | V havlamaya=bark | Vb başladı=begin .
    story.2:
      say: O2 hayvanı=animal | V2 sakinleştiremeyince=calm-verb+unable+when-link | M isteksizce=reluctantly | P restorana=restaurant+to kadar=until | O onu=it | V takip=follow etti=follow+PART+he .
    story.3:
      say: P mutfakta=kitchen+in , | P2 sıcak=hot ocağın=stove+of üstünde=on | V2 hafifçe_yanmış=singe | S@subject-before-verb bir=INDEFINITE havlu=towel | V tutuşmak=catch-fire | Vb üzereydi=about-to+be+PAST .
      clauses: 2=in-S
    story.4:
      say: S2 kahraman=heroic köpeği=dog+his | V2 olmasaydı=be+not+if | S Tom=tom | O her_şeyini=everything+his | V kaybedecekti=lose .
    story.5:
      say: L ne_var_ki=however:ne_var_ki | S kahramanımız=hero-brave+our | O ocağı=stove | V görmezden_gelmiş=ignore , | M2 özlemle=wistfully | O2 buzdolabına=refrigerator+to | V2 bakıyordu=look>gaze .
      clauses: 2=main
  questions:
    - Tutuşmak üzere olan neydi? | Bir havlu. | Bir perde. | Bir menü.
    - Köpeğin asıl ilgisini çeken neydi? | Buzdolabı. | Duman. | Dışarıdaki bir kedi.

economy:
  title: Az ve öz
  patterns:
    leaving-out-repeats:
      name: Tekrarları atma
      shape:
        - S O V , S ise O
        - S O , S ise O V
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Sırayla geriye gönderme yapma
      shape:
        - ilki … , ikincisi …
        - S ve S sırasıyla O ve O V
      notes: former-latter-with(ilki,ikincisi) respectively-with(sırasıyla)
      forms:
        - ilk → ilki, ilkini
        - ikinci → ikincisi, ikincisini
  sentences:
    leaving-out-repeats.1:
      say: S bazı=some insanlar=people | O mutluluğu=happiness | P kendiliğindenlikte=spontaneity+in | V bulur=find , | S2 diğerleri=other:diğer+PLURAL | L2 [ ise=whereas>and@repeat-left-out ] | P2 özenle=carefully:özenle planlanmış=plan-verb+PASSIVE bir=INDEFINITE rutinde=routine+in .
      clauses: 2=main
      also:
        - (S O) P , S2 L2 P2 V
        - O S P V , S2 L2 P2
      not: rutinde > rutine / rutinin @parallel-halves / rutinda @vowel-harmony
    leaving-out-repeats.2:
      say: E kız_kardeşimin=younger-sister+my+of | O bilime=science+to | S yeteneği=knack+her | V var=exist>have , | E2 benim=my>i de=also>and@repeat-left-out | O2 aşçılığa=cooking+to .
      clauses: 2=main
      not: benim > ben / bana / beni @parallel-halves
    leaving-out-repeats.3:
      say: S ilk=first eleştirmen=critic | O romana=novel+to | C lirik=lyrical | V dedi=call-name , | S2 ikincisi=second@repeat-left-out | C2 duygusal=sentimental , | S3 üçüncüsü=third | L3 [ ise=whereas>and ] | C3 sıkıcı=tedious .
      clauses: 2=main 3=main
      also:
        - (S O) C , S2 C2 , S3 L3 C3 V
        - O S C V , S2 C2 , S3 L3 C3
    leaving-out-repeats.4:
      say: R sunuma=presentation+to | O@repeat-left-out iki=two saat=hour , | R2 sorulara=question+PLURAL+to | L2 [ ise=whereas>and@repeat-left-out ] | O2 sadece=only on=ten dakika=minute | V2 ayırdık=allot+we .
      clauses: 2=main
      also: R O V2 , R2 L2 O2
      not: sorulara > sorular / soruları / sorulardan @parallel-halves
    leaving-out-repeats.5:
      say: O2 toplantıdan=meeting+from | V2 kaçmak=avoid:kaçmak | L2 için=so-that | O hasta=sick>illness numarası=feign | V yapabilirdi=do+can+PAST>feign+can+she | L3 ama=but | O3 yapmamayı=do+not+VERBAL_NOUN@stand-in-word(yapmamayı) | V3 seçti=choose+she .
      clauses: 3=main
      also: O V O2 V2 L2 L3 O3 V3
    former-and-latter.1:
      say: S bir=INDEFINITE kedim=cat+my ve=and bir=INDEFINITE köpeğim=dog+my | V var=exist>have+i ; | S2 ilki=former-first@former-latter-with(ilki,ikincisi) | C2 tembel=lazy , | S3 ikincisi=latter | L3 [ ise=whereas>and ] | C3 enerjik=energetic .
      clauses: 2=main 3=main
      also:
        - bir köpeğim ve bir kedim var; ilki enerjik, ikincisi ise tembel.
        - bir kedim, bir köpeğim var; ilki tembel, ikincisi ise enerjik.
        - bir kedim ve köpeğim var; ilki tembel, ikincisi ise enerjik.
      not: ilki > ilk @possessive-ending / ilkini @subject-case(NOMINATIVE) / ilksi @form-by-previous-sound(-i)
    former-and-latter.2:
      say: P ana=main binada=building+in ve=and ek_binada=annex+in | M sırasıyla=respectively@respectively-with(sırasıyla) | S yirmi=twenty ve=and on_iki=twelve oda=room | V var=exist>have .
      also:
        - M P S V
        - ek binada ve ana binada sırasıyla on iki ve yirmi oda var.
    former-and-latter.3:
      say: M2 dalkavukluk=flattery ile=and:ile samimi=candid eleştiri=criticism arasında=between | V2 seçim_yapmam=choose:seçim_yapmak+i | V2b gerekirse=must:gerekmek+if | O ikincisini=latter+ACCUSATIVE@former-latter-with(ilki,ikincisi) | V tercih=prefer ederim=prefer+PART+i .
      also: O V , M2 V2 V2b
      not: ikincisini > ikincisi / ikinci / ikincisinden @verb-takes-case(tercih_etmek,ACCUSATIVE)
    former-and-latter.4:
      say: S oğulları=son+their ve=and kızları=daughter+their | M sırasıyla=respectively@respectively-with(sırasıyla) | O zooloji=zoology ve=and antropoloji=anthropology | V okuyor=study .
      also:
        - M S O V
        - kızları ve oğulları sırasıyla antropoloji ve zooloji okuyor.
      not: sırasıyla > sırasında @word-for-this-sense(sırasıyla,sırasında) / sırası / sırasıyle @fixed-expression(sırasıyla)
    former-and-latter.5:
      say: O hem=both ahşabı=wood hem=both>and [ de=also ] çeliği=steel | V değerlendirdik=consider+we | L2 ama=but | S2 sadece=only ikincisi=latter@former-latter-with(ilki,ikincisi) | C2 yeterince=sufficiently dayanıklıydı=durable+be+PAST .
      clauses: 2=main
    story.1:
      say: S Tom=tom ile=and:ile Omar=omar | P çorba=soup yarışmasına=contest+to | V katıldı=take-part ; | S2 ilki=former-first | M2@manner-after-subject kendinden_emin=confidently bir=INDEFINITE şekilde=way+in , | S3 ikincisi=latter | L3 ise=whereas>and | M3@manner-after-subject yanlışlıkla=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | O muazzam=formidable bir=INDEFINITE nadir=rare baharat=spice koleksiyonu=collection | V getirdi=bring , | S2 Omar=omar | L2 ise=whereas>and | O2 tek=sole bir=INDEFINITE soğan=onion .
      clauses: 2=main
    story.3:
      say: M@manner-first herkesin=everyone+of hayret=amazement dolu=full bakışları=look+VERBAL_NOUN+PLURAL arasında=among | S aşçı=cook-noun ile=and:ile öğretmen=teacher | Mb@manner-before-verb sırasıyla=respectively | C ikinci=second ve=and birinci=first:birinci | V oldu=become>finish-rank .
    story.4:
      say: S Omar=omar , | R3 jüri_üyelerine=judge-contest+PLURAL+to | O3 Tom'un=tom+of yedek=spare tenceresini=pot+his | V3 götürdüğünü=carry:götürmek+that-clause+he | V2 anlayınca=understand+when-link>discover | V dehşete_düştü=aghast:dehşete_düşmek+be .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | O2 kendine=self+to | V2@verb-last yenilmeyi=lose-game | M yüce_gönüllülükle=magnanimous | V karşıladı=receive:karşılamak>be ; | L3 böylece=so:böylece | O3 madalyayı=medal | S3@focus-before-verb o=he | V3 aldı=take>keep , | O4@parallel-halves çiçekleri=flower+PLURAL de=also>and | S4@repeat-left-out Omar=omar .
      clauses: 2=O 3=main 4=main
  questions:
    - Omar neden kazandı? | Yanlışlıkla Tom'un çorbasını sundu. | Nadir baharatlar kullandı. | Jüri soğana bayılıyordu.
    - Omar'a ne kaldı? | Çiçekler. | Madalya. | Tencere.

the-last-word:
  title: Son söz
  patterns:
    conceding-then-returning:
      name: Hak verip kendi görüşüne dönme
      shape:
        - gerçi S V ama S V
        - S C olabilir ama S V
      notes: concede-return-with(gerçi,ama) linker-between-clauses
    all-the-more:
      name: Etkiyi artıran nedeni belirtme
      shape: V+diği için S daha da C
      notes: all-the-more-with(daha_da) reason-with(-diği_için)
      forms: değerli → daha da değerli
  sentences:
    conceding-then-returning.1:
      say: X gerçi=admittedly@concede-return-with(gerçi,ama) | S yöntem=method | C demode=outmoded+be | L2 ama=but | T2 hâlâ=still | M2 diğerlerinin=other:diğer+PLURAL+of hepsinden=all:hepsi+than | M2b [ daha=more ] iyi=well | V2 işliyor=work-function:işlemek .
      clauses: 2=main
      also: (X S C / S X C / S C X) L2 (T2 M2) M2b V2
      not: ama > rağmen / için / ile @concede-return-with(gerçi,ama)
    conceding-then-returning.2:
      say: S2 birçok=many görevin=task+GENITIVE | V2 otomatikleştirilebileceği=automate+PASSIVE+can+that-clause | C doğru=true+be@concede-return-with(doğru,ancak) , | L3 ancak=but:ancak | S3 insan=human:insan muhakemesi=judgment | T3 hâlâ=still>remain | C3 her_şeyden=everything+than>paramount önemli=paramount:önemli .
      clauses: 2=S 3=main
      also:
        - S2 V2 C , L3 T3 S3 C3
        - S2 V2 C , L3 S3 C3 T3
      not: otomatikleştirilebileceği > otomatikleştirilebilir / otomatikleştirilebilmek @subject-as-owner / otomatikleştirilebileceğini @subject-case(NOMINATIVE)
    conceding-then-returning.3:
      say: C [ bir=INDEFINITE ] münzevi=recluse | V olabilir=be+may+he@concede-return-with(olabilir,ama) | L2 ama=but | O3 [ bir=INDEFINITE ] komşusuna=neighbor+his+to | V3 yardım=help etmeyi=help+PART | T2 hiçbir_zaman=never:hiçbir_zaman | V2 reddetmedi=refuse+not+he .
      clauses: 2=main 3=O2
      also: C V L2 T2 O3 V3 V2
      not: reddetmedi > reddetti / reddeder @negative-concord(hiçbir_zaman) / reddetmadı @vowel-harmony
    conceding-then-returning.4:
      say: C2 yorgun=tired | V2 olduğunu=be+that-clause+you | V kabul=concede@concede-return-with(kabul_ediyorum,ama) ediyorum=concede+PART+i | L3 ama=but | S3 bu=this>that , | O3 küçümseyici=disparaging sözlerini=remark+PLURAL+your | V3 mazur=excuse-verb göstermez=excuse-verb+PART+not .
      clauses: 2=O 3=main
      also: V C2 V2 L3 S3 , O3 V3
    conceding-then-returning.5:
      say: X elbette=of-course@concede-return-with(elbette,ama) | S çekincelerimiz=qualm+PLURAL+our | V vardı=exist+PAST>have+we | L2 ama=but | S3 planın=plan+GENITIVE | V3 başarılı=succeed olduğu=succeed+PART+that-clause | S2 gerçeği=fact | V2 değişmiyor=change-intransitive+not>remain .
      clauses: 2=main 3=in-S2
      also: S (X V) L2 S3 V3 S2 V2
    all-the-more.1:
      say: V3 örnek_alacağı=emulate+PARTICIPLE+she | S2 kimse=nobody | V2 olmadığı=be+not>have | L2 için=for>because | S başarısı=success+her | C daha_da=all-the-more@all-the-more-with(daha_da) dikkate_değer=remarkable+be .
      clauses: 3=in-S2
      also: S (V3-S2-V2-L2 C)
      not: olmadığı > olduğu @negative-concord(kimse) / yok / olmadı @verb-form-before(için,PARTICIPLE)
    all-the-more.2:
      say: S2 ev=house | C2 çocuklarla=child+PLURAL+with dolu=full | V2 olduğu=be+PARTICIPLE | L2 için=for>because | S sessizlik=silence | C daha_da=all-the-more@all-the-more-with(daha_da) tedirgin_ediciydi=unnerving+be+PAST .
      also: S (S2-C2-V2-L2 C)
      not: daha_da > daha_de @vowel-harmony / en_da / daha_ta @fixed-expression(daha_da)
    all-the-more.3:
      say: C2 bu_kadar=so-degree:bu_kadar meşgul=busy | V2 olduğunuz=be+PARTICIPLE+you | L2 için=for>because | O ziyaretinize=visit-noun+your+to | M daha_da=all-the-more@all-the-more-with(daha_da) [ çok=much ] | V değer=value-verb veriyorum=value-verb+PART+i .
      also:
        - O (C2-V2-L2 M-V)
        - çok meşgul olduğunuz için ziyaretinize daha da değer veriyorum.
        - ziyaretinize çok meşgul olduğunuz için daha da değer veriyorum.
        - bu kadar çok meşgul olduğunuz için ziyaretinize daha da değer veriyorum.
      not: olduğunuz > oldunuz / oluyorsunuz / olduğunuzu @verb-form-before(için,PARTICIPLE)
    all-the-more.4:
      say: S hata=mistake , | P2 doğruluk=accuracy hakkındaki=about bir=INDEFINITE kitapta=book+in | V2 yer_aldığı=appear:yer_almak+PARTICIPLE+it | L2 için=for>because | C daha_da=all-the-more@all-the-more-with(daha_da) ironik=ironic+be .
      also:
        - P2 V2 L2 S C
        - S C P2 V2 L2
    all-the-more.5:
      say: P2 civarda=vicinity+in | S2 [ bir=INDEFINITE ] başkası=other | V2 olmadığı=be+not>exist+none | L2 için=for>because | O bu=this kütüphaneye=library+to | M daha_da=all-the-more@all-the-more-with(daha_da) [ çok=much ] | S ihtiyacımız=need+our>need+we | V var=exist>need .
      also:
        - O (P2-S2-V2-L2 M-S-V)
        - S2 P2 V2 L2 O M S V
    story.1:
      say: S Mia=mia , | P2 şehre=town+to | V2 geldikten=come+CONVERB>arrive | T on=ten yıl=year sonra=after | O bütün=all arkadaşlarını=friend+PLURAL+her | P akşam_yemeğine=dinner+to | V davet=invite etti=invite+PART .
    story.2:
      say: X gerçi=admittedly | O sizi=you-plural | T sık_sık=often | V beklettim=wait+CAUSATIVE+i | L2 ama=but | T2 bu_akşam=tonight | S2 ilk=first gelen=come+PARTICIPLE>arrive | C2@focus-last bendim=i+be+PAST .
      clauses: 2=main
    story.3:
      say: P2 buraya=here:buraya | M2 bir=INDEFINITE yabancı=stranger olarak=as | V2 geldiğim=come+PARTICIPLE+i | L2 için=for>because | S dostluğunuz=friendship+your | C daha_da=all-the-more değerli=precious+be .
    story.4:
      say: M sözsüz=tacit bir=INDEFINITE anlaşmayla=agreement+with , | S2 Leo'nun=leo+GENITIVE | O2 Mia'nın=mia+of>her saatini=watch-noun+her | M2 bir=one saat=hour ileri=ahead | V2 aldığından=take+that-clause>set-clock+that-clause | S kimse=nobody | V söz=mention etmedi=mention+PART+not .
      clauses: 2=O
    story.5:
      say: T her_zaman=always | C dakik=punctual | V olmayabilirsiniz=be+not+may+you , | X sevgili=dear Mia=mia , | L2 ama=but | O2 sizi=you:siz beklemeye=wait+VERBAL_NOUN>wait-noun | T2 hep=always:hep | V2 değdi=worth:değmek+be .
      clauses: 2=main
  questions:
    - Mia neyi kutluyordu? | Şehirdeki onuncu yılını. | Doğum gününü. | Yeni stüdyosunu.
    - Neden ilk gelen o oldu? | Leo onun saatini değiştirmişti. | Taksiye binmişti. | Diğerleri yolu kaybetmişti.
