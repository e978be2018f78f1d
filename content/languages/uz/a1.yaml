first-sentences:
  title: Ilk gaplar
  patterns:
    who-does-what:
      name: Kim nima qiladi
      shape: S O V
      notes: verb-last object-before-verb verb-agrees
      forms:
        - men → ichaman
        - sen → ichasan
        - u → ichadi
        - biz → ichamiz
        - siz → ichasiz
        - ular → ichishadi
    who-someone-is:
      name: Kimning kim ekani
      shape:
        - S — C
        - men C+man
      notes: no-verb-be complement-after-subject
      forms:
        - men → talabaman
        - sen → talabasan
        - u → talaba
        - biz → talabamiz
        - siz → talabasiz
  sentences:
    who-does-what.1:
      say: S Mia=mia | O choy=tea | V ichadi=drink@verb-agrees .
      not: choy ichadi > ichadi choy @verb-last / choy ichaman / choy ichmoq @verb-agrees
    who-does-what.2:
      say: S [ men=i ] | M ingliz_tilida=english+in | V gapiraman=speak@verb-agrees .
      not: gapiraman > gapiradi / gapirasan / gapirmoq @verb-agrees
    who-does-what.3:
      say: E bizga=we+DATIVE@experiencer-case(DATIVE) | S taksi=taxi | V kerak=need@liked-thing-is-subject(kerak) .
      not: bizga > biz / bizni / bizning @experiencer-case(DATIVE)
    who-does-what.4:
      say: S Omar=omar | O non=bread | V sotib_oladi=buy@verb-agrees .
      not: non sotib_oladi > sotib_oladi non @verb-last / non sotib_olaman / non sotib_olmoq @verb-agrees
    who-does-what.5:
      say: S bolalar=child+PLURAL@plural-with(-lar) | O olma=apple@specific-object-marked | V yeydi=eat .
    who-someone-is.1:
      say: S Sara=sara — | C shifokor=doctor .
      not: shifokor > shifokorman @word-not-needed(-man) / shifokorsan @word-not-needed(-san) / shifokor bor @no-verb-be
      notes: no-verb-be
    who-someone-is.2:
      say: S [ men=i ] | C talabaman=student+be@person-ending-on(talaba) .
      not: talabaman > talabasan / talabamiz / talabasiz @word-agrees-with(talabaman,men)
    who-someone-is.3:
      say: S u=he | C oʻqituvchi=teacher .
      not: oʻqituvchi > oʻqituvchiman @word-not-needed(-man) / oʻqituvchisan @word-not-needed(-san) / oʻqituvchi boʻlmoq @no-verb-be
      notes: no-verb-be
    who-someone-is.4:
      say: S [ biz=we ] | C qoʻshnimiz=neighbor+be@person-ending-on(qoʻshni) .
      not: qoʻshnimiz > qoʻshniman / qoʻshnisan / qoʻshnisiz @word-agrees-with(qoʻshnimiz,biz)
    who-someone-is.5:
      say: S [ sen=you ] | C rassomsan=artist+be@person-ending-on(rassom) !
      not: rassomsan > rassomman / rassommiz / rassomsiz @word-agrees-with(rassomsan,sen)
    story.1:
      say: S Tom=tom bilan=with>and Mia=mia — | C qoʻshni=neighbor .
    story.2:
      say: S Tom=tom | O baliq=fish | V pishiradi=cook .
    story.3:
      say: S Mia=mia | O derazani=window+ACCUSATIVE | V ochadi=open .
    story.4:
      say: S bir=INDEFINITE mushuk=cat | O baliqni=fish+ACCUSATIVE | V oʻgʻirlab_ketadi=steal !
    story.5:
      say: S Tom=tom bilan=with>and Mia=mia | V kulishadi=laugh .
    story.6:
      say: S ular=they | O non=bread | V yeyishadi=eat .
    story.7:
      say: T endi=now:endi | S ular=they | C doʻst=friend .
  questions:
    - Derazani kim ochadi? | Mia. | Tom. | Mushuk.
    - Tom bilan Mia nima yeyishadi? | Non. | Baliq. | Olma.

daily-life:
  title: Kundalik hayot
  patterns:
    saying-when:
      name: Vaqtni aytish
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-marker(-da) present-for-habit
      forms:
        - soat toʻqqiz → soat toʻqqizda
        - tun → tunda
        - yakshanba → yakshanba kunlari
    saying-where:
      name: Joyni aytish
      shape:
        - S P+da V
        - S P+da
      notes: place-before-verb place-marker(-da) position-noun(ustida)
      forms:
        - uy → uyda
        - stol → stol ustida
        - karavot → karavot tagida
  sentences:
    saying-when.1:
      say: S Nina=nina | T ertalab=morning | V yuguradi=run .
      also: T S V
    saying-when.2:
      say: S [ men=i ] | T bugun=today | V ishlayman=work .
      also: T S V
      not: bugun ishlayman > bugunda ishlayman @word-not-needed(-da) / bugun ishlaydi / bugun ishlamoq @verb-agrees
    saying-when.3:
      say: S bank=bank | T [ soat=oclock ] toʻqqizda=nine+at@time-marker(-da) | V ochiladi=open:ochilmoq .
      also: T S V
      not: soat toʻqqizda > soat toʻqqiz / soatda toʻqqiz / soat toʻqqizni @time-marker(-da)
    saying-when.4:
      say: S [ biz=we ] | T yakshanba=sunday kunlari=day+PLURAL | O futbol=soccer | V oʻynaymiz=play .
      also: T S O V
    saying-when.5:
      say: S [ u=he ] | T tunda=night+at@time-marker(-da) | V yozadi=write .
      also: T S V
      not: tunda > tun / tunning / tundan @time-marker(-da)
    saying-where.1:
      say: S Sara=sara | P kasalxonada=hospital+at@place-marker(-da) | V ishlaydi=work .
      also: P S V
      not: kasalxonada > kasalxona / kasalxonani / kasalxonaning @place-marker(-da)
    saying-where.2:
      say: S [ men=i ] | P daryo=river yaqinida=near@position-noun(yaqinida) | V yashayman=live .
      also: P S V
      not: daryo yaqinida > yaqinida daryo @word-after-noun(yaqinida) / daryo yaqini / daryo yaqiniga @place-marker(-da)
    saying-where.3:
      say: S kalitlar=key+PLURAL | P stol=table ustida=on@position-noun(ustida) .
      not: stol ustida > ustida stol @word-after-noun(ustida) / stol usti / stol ustini @place-marker(-da)
      notes: no-verb-be
    saying-where.4:
      say: S mushuk=cat | P karavot=bed tagida=under@position-noun(tagida) | V uxlaydi=sleep .
      also: P S V
    saying-where.5:
      say: S [ biz=we ] | P uydamiz=home+at+be@person-ending-on(uyda) .
      not: uydamiz > uymiz @place-marker(-da) / uydaman / uydasiz @word-agrees-with(uydamiz,biz)
    story.1:
      say: S Omar=omar | P maktabda=school+at | V ishlaydi=work .
    story.2:
      say: T bugun=today | S u=he | Tb kech=late-adv | V uygʻonadi=wake-up .
    story.3:
      say: S u=he | P avtobusda=bus+in | O nonushta=breakfast | V qiladi=do>eat .
    story.4:
      say: T soat=oclock sakkizda=eight+at | S u=he | P sinfxonada=classroom+in | V boʻladi=be .
    story.5:
      say: L lekin=but | S bolalar=child+PLURAL | P u_yerda=there | V yoʻq=none>be+not .
    story.6:
      say: T soat=oclock toʻqqizda=nine+at | S Sara=sara | V qoʻngʻiroq_qiladi=call .
    story.7:
      say: X Omar=omar , | S bugun=today | C bayram-ku=holiday+EMPHASIS !
  questions:
    - Omar qayerda nonushta qiladi? | Avtobusda. | Uyda. | Maktabda.
    - Sara qachon qoʻngʻiroq qiladi? | Soat toʻqqizda. | Soat sakkizda. | Tunda.

yes-and-no:
  title: Ha va yoʻq
  patterns:
    saying-no:
      name: Inkor qilish
      shape:
        - S O V+maydi
        - S C emas
      notes: negative-in-verb negation-with(-ma) negation-with(emas)
      forms:
        - ichadi → ichmaydi
        - yeyman → yemayman
        - sayyohmiz → sayyoh emasmiz
    yes-no-questions:
      name: «Ha» yoki «yoʻq» javobli savollar
      shape:
        - S O V+mi ?
        - S P+mi ?
      notes: question-with(-mi) verb-last
      forms:
        - toʻxtaydi → toʻxtaydimi
        - gapirasiz → gapirasizmi
        - kerak → kerakmi
  sentences:
    saying-no.1:
      say: S [ men=i ] | O goʻsht=meat | V yemayman=eat+not@negative-in-verb .
      not: yemayman > yeyman emas / yoʻq yeyman @negative-in-verb / yemaydi @verb-agrees
    saying-no.2:
      say: S Mia=mia | O qahva=coffee | V ichmaydi=drink+not@negative-in-verb .
      not: ichmaydi > emas ichadi / ichadi emas @negative-in-verb / ichmayman @verb-agrees
    saying-no.3:
      say: X kechirasiz=sorry , | S [ men=i ] | V tushunmayapman=understand+not+PROGRESSIVE@negative-in-verb .
      also: S V , X
    saying-no.4:
      say: S [ biz=we ] | C sayyoh=tourist | X emasmiz=not+be@negation-with(emas) .
      not: sayyoh emasmiz > emasmiz sayyoh @negation-after-denied / sayyohmiz emas @person-ending-on(emas) / sayyoh yoʻqmiz @word-for-this-sense(emas,yoʻq)
    saying-no.5:
      say: S telefon=phone | P sumkada=bag+in | X emas=not@negation-with(emas) .
    yes-no-questions.1:
      say: S [ siz=you@polite-you(siz) ] | M ingliz_tilida=english+in | V gapirasizmi=speak+QUESTION@question-with(-mi) ?
      also: M S V
      not: gapirasizmi > gapirasanmi / gapiradimi / gapirmoqmi @verb-agrees
    yes-no-questions.2:
      say: E [ senga=you+DATIVE ] | S yordam=help-noun | V kerakmi=need+QUESTION@question-with(-mi) ?
      also: S V E
      not: senga yordam kerakmi > sen yordam kerakmi / seni yordam kerakmi @experiencer-case(DATIVE) / senga yordam kerakmisan @liked-thing-is-subject(kerak)
    yes-no-questions.3:
      say: S poyezd=train | P bu_yerda=here | V toʻxtaydimi=stop+QUESTION@question-with(-mi) ?
      also: P S V
    yes-no-questions.4:
      say: S Leo=leo | P mehmonxonadami=hotel+at+QUESTION@question-with(-mi) ?
      not: mehmonxonadami > mehmonxonamida @word-before-word(-da,-mi) / mehmonxonanimi @place-marker(-da) / mehmonxonadamanmi @word-not-needed(-man)
    yes-no-questions.5:
      say: S [ ular=they ] | O manzilni=address+ACCUSATIVE@specific-object-marked | V bilishadimi=know+QUESTION@question-with(-mi) ?
      also: O S V
    story.1:
      say: S mushuk=cat | V ovqat=food yemayapti=eat+not , | L2 shuning_uchun=so>and | S2 janob_Silva=mr-silva | R2 Saraga=sara+to | V2 qoʻngʻiroq_qiladi=call .
      clauses: 2=main
    story.2:
      say: E mushukka=cat+DATIVE | S dori=medicine | V kerakmi=need+QUESTION ?
    story.3:
      say: X kechirasiz=sorry , | V bilmayman=know+not+i .
    story.4:
      say: T kechqurun=evening:kechqurun | S Sara=sara | P bogʻda=garden+in | O Tom=tom bilan=with>and mushukni=cat | V koʻradi=see .
    story.5:
      say: X Tom=tom , | S sen=you | R mushukka=cat+to | V ovqat_berasanmi=feed+QUESTION ?
    story.6:
      say: X ha=yes , | R mushukka=cat+to | S Mia=mia ham=also | V ovqat_beradi=feed .
    story.7:
      say: X janob_Silva=mr-silva , | E mushukka=cat+DATIVE | S shifokor=doctor | V kerak=need emas=not !
  questions:
    - Sara mushukni qayerda koʻradi? | Bogʻda. | Karavot tagida. | Daryo yaqinida.
    - Mushukka kim ovqat beradi? | Tom bilan Mia. | Sara bilan Omar. | Leo bilan Nina.

family:
  title: Oila
  patterns:
    having-something:
      name: Nimangiz borligini aytish
      shape:
        - E+ning S+i bor
        - E+ning S+i yoʻq
      notes: have-as-existence(bor) possessive-ending absence-with(yoʻq)
      forms:
        - men → itim bor
        - sen → iting bor
        - u → iti bor
        - biz → itimiz bor
        - siz → itingiz bor
    whose-it-is:
      name: Kimniki ekanini aytish
      shape:
        - S …ning C+i
        - …ning S+i C
      notes: owner-before-thing possession-with(-ning) possessive-ending
      forms:
        - mening oilam
        - sening oilang
        - uning oilasi
        - bizning oilamiz
        - sizning oilangiz
  sentences:
    having-something.1:
      say: E Tomning=tom+GENITIVE@owner-case(GENITIVE) | S iti=dog+his@possessive-ending | V bor=exist>have@have-as-existence(bor) .
      not: iti > it / itim / itni @possessive-ending
    having-something.2:
      say: E [ mening=i+GENITIVE ] | S akam=older-brother+my@possessive-ending | V bor=exist>have@have-as-existence(bor) .
      not: akam bor > aka bor / akasi bor @possessive-ending / akam borman @have-as-existence(bor)
    having-something.3:
      say: E [ sizning=you+GENITIVE ] | S bolalaringiz=child+PLURAL+your | V bormi=exist+QUESTION>have@have-as-existence(bor) ?
    having-something.4:
      say: E ularning=they+GENITIVE | S qizi=daughter+their@possessive-ending | V bor=exist>have@have-as-existence(bor) .
    having-something.5:
      say: E [ bizning=we+GENITIVE ] | S mashinamiz=car+our | V yoʻq=none>have+not@absence-with(yoʻq) .
      not: yoʻq > bor emas / emas bor / yoʻqmiz @absence-with(yoʻq)
    whose-it-is.1:
      say: S bu=this | C [ mening=my ] oilam=family+my@possessive-ending .
      not: oilam > oila / oilang / oilasi @possessive-ending
    whose-it-is.2:
      say: S Omar=omar — | C Saraning=sara+GENITIVE@possession-with(-ning) eri=husband+her@possessive-ending .
      also: C — S
      not: Saraning eri > Saraning er @possessive-ending / Sara erning / Sarada eri @owner-case(GENITIVE)
    whose-it-is.3:
      say: S bu=this | C [ sening=your ] soyaboningmi=umbrella+your+QUESTION@possessive-ending ?
      not: soyaboningmi > soyabonmi / soyabonimmi / soyabonimizmi @possessive-ending
    whose-it-is.4:
      say: S [ uning=her ] onasi=mother+her@possessive-ending — | C hamshira=nurse .
    whose-it-is.5:
      say: E [ bizning=our ] ota-onamizning=parent+our+GENITIVE | S fermasi=farm+their@possessive-ending | V bor=exist>have .
    story.1:
      say: S Mia=mia | P janob_Silvaning=mr-silva+GENITIVE kitobi=book ichidan=inside:ich+from | O surat=photo | V topib_oladi=find .
    story.2:
      say: P suratda=photo+in | S yosh=young yigit=man:yigit | Pb mototsiklda=motorcycle+on | V oʻtiribdi=sit>be .
    story.3:
      say: S bu=this | C oʻgʻlingizmi=son+your+QUESTION ?
    story.4:
      say: X yoʻq=no , | S bu=this>that | C menman=i+be !
    story.5:
      say: S mototsikl=motorcycle | P garajimda=garage+my+in , | S2 kaliti=key+its | L2 esa=whereas>and | P2 menda=i+at>i+have .
      clauses: 2=main
    story.6:
      say: T bugun=today | S vaqtingiz=time+your | V bormi=exist+QUESTION>have ?
    story.7:
      say: T tushdan_keyin=afternoon | S qoʻshnilar=neighbor+PLURAL | O Mia=mia bilan=with>and janob_Silvani=mr-silva | P mototsiklda=motorcycle+on | V koʻrishadi=see !
  questions:
    - Mia suratni qayerdan topadi? | Kitob ichidan. | Sumkadan. | Garajdan.
    - Suratdagi yigit kim? | Janob Silva. | Janob Silvaning oʻgʻli. | Saraning eri.

at-home:
  title: Uyda
  patterns:
    describing-things:
      name: Narsaning qanday ekani
      shape:
        - S C
        - S juda C
      notes: no-verb-be complement-after-subject
    what-is-there:
      name: Biror joyda nima borligini aytish
      shape:
        - P+da S bor
        - P+da S yoʻq
      notes: existence-with(bor) absence-with(yoʻq) place-first
      forms:
        - bor → bormi
        - bor → yoʻq
  sentences:
    describing-things.1:
      say: S oshxona=kitchen | C kichik=small .
      not: kichik > kichik bor / kichik boʻlmoq @no-verb-be / kichikman @word-not-needed(-man)
      notes: no-verb-be
    describing-things.2:
      say: S suv=water | C sovuq=cold .
      not: suv sovuq > suvni sovuq @subject-case(NOMINATIVE) / suv sovuq bor @no-verb-be / suv sovuqman @word-not-needed(-man)
      notes: no-verb-be
    describing-things.3:
      say: S [ sizning=your ] uyingiz=house+your | C chiroyli=beautiful [ ekan=EVIDENTIAL ] !
    describing-things.4:
      say: S sochiqlar=towel+PLURAL | C tozami=clean+QUESTION@question-with(-mi) ?
      not: tozami > tozalarmi @word-not-needed(-lar) / toza bormi @no-verb-be / tozamisan @word-not-needed(-san)
    describing-things.5:
      say: S [ men=i ] | M juda=very | V charchadim=tired+be .
      not: charchadim > charchadi / charchading / charchamoq @verb-agrees
    what-is-there.1:
      say: P bogʻda=garden+in | S daraxt=tree | V bor=exist@existence-with(bor) .
      not: bogʻda > bogʻ / bogʻni / bogʻdan @location-case(LOCATIVE)
    what-is-there.2:
      say: P tokchada=shelf+on | S piyolalar=cup+PLURAL | V bor=exist@existence-with(bor) .
    what-is-there.3:
      say: P hammomda=bathroom+in | S dush=shower | V bormi=exist+QUESTION@existence-with(bor) ?
      also: S P V
    what-is-there.4:
      say: P muzlatkichda=fridge+in | S sut=milk | V yoʻq=none>exist+none@absence-with(yoʻq) .
      also: S P V
      not: yoʻq > bor emas / emas bor / bormaydi @absence-with(yoʻq)
    what-is-there.5:
      say: P [ mening=my ] xonamda=room+my+in | S sichqon=mouse | V bor=exist@existence-with(bor) !
      not: xonamda > xonam / xonamni @location-case(LOCATIVE) / xonadam @word-before-word(-m,-da)
    story.1:
      say: S Mianing=mia+GENITIVE kvartirasi=apartment | C yaxshi=nice , | L2 lekin=but | P2 unda=it+in | S2 stul=chair | V2 yoʻq=none>exist+none .
      clauses: 2=main
    story.2:
      say: S bugun=today | C uning=her tugʻilgan_kuni=birthday , | S2 oʻzi=self>she | L2 esa=whereas>and | C2 yolgʻiz=alone .
      clauses: 2=main
    story.3:
      say: T kechqurun=evening:kechqurun | S u=she | O shovqin=noise | V eshitadi=hear .
    story.4:
      say: P eshik=door oldida=in-front | S odamlar=people | V bor=exist !
    story.5:
      say: S bular=this+PLURAL>they — | C uning=her qoʻshnilari=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | O tort=cake | V olib_keladi=bring , | S2 hamma=everyone | O2 bittadan=one stul=chair ham=also | V2 olib_keladi=bring .
      clauses: 2=main
    story.7:
      say: T endi=now:endi | S kvartira=apartment | C odamga=person+DATIVE toʻla=full , | S2 Mia=mia | L2 esa=whereas>and | C2 xursand=happy .
      clauses: 2=main
  questions:
    - Eshik oldida kimlar turibdi? | Mianing qoʻshnilari. | Mianing ota-onasi. | Mianing akasi.
    - Har bir qoʻshni nima olib keladi? | Stul. | Piyola. | Kitob.

food:
  title: Ovqat
  patterns:
    liking-things:
      name: Nima yoqishini aytish
      shape:
        - E+ga S yoqadi
        - S O+ni yaxshi koʻradi
      notes: liked-thing-is-subject(yoqmoq) experiencer-case(DATIVE) like-with(yaxshi_koʻrmoq)
      forms:
        - men → menga yoqadi
        - u → unga yoqadi
        - yoqadi → yoqmaydi
    wanting-and-ordering:
      name: Xohlash va buyurtma berish
      shape:
        - S O xohlaydi
        - iltimos , R+ga O bering
      notes: want-with(xohlamoq) request-with(iltimos)
      forms:
        - men → xohlayman
        - siz → xohlaysizmi
        - u → xohlamaydi
  sentences:
    liking-things.1:
      say: E menga=i+DATIVE@experiencer-case(DATIVE) | S shokolad=chocolate | V yoqadi=like@liked-thing-is-subject(yoqmoq) .
      also: S E V
      not: menga shokolad yoqadi > men shokolad yoqadi @experiencer-case(DATIVE) / menga shokolad yoqaman / menga shokoladni yoqadi @liked-thing-is-subject(yoqmoq)
    liking-things.2:
      say: E [ senga=you+DATIVE ] | S pishloq=cheese | V yoqadimi=like+QUESTION@liked-thing-is-subject(yoqmoq) ?
      also: S E V
      not: senga pishloq yoqadimi > sen pishloq yoqadimi / seni pishloq yoqadimi @experiencer-case(DATIVE) / senga pishloq yoqasanmi @liked-thing-is-subject(yoqmoq)
    liking-things.3:
      say: E qizimga=daughter+my+DATIVE@experiencer-case(DATIVE) | S sabzavotlar=vegetable+PLURAL | V yoqmaydi=like+not .
      also: S E V
    liking-things.4:
      say: E bizga=we+DATIVE | S bu=this restoran=restaurant | V yoqadi=like@liked-thing-is-subject(yoqmoq) .
      also: S E V
      not: bizga > biz / bizning / bizdan @experiencer-case(DATIVE)
    liking-things.5:
      say: S bolalar=child+PLURAL | O muzqaymoqni=ice-cream+ACCUSATIVE | V [ juda=very ] yaxshi_koʻradi=love@like-with(yaxshi_koʻrmoq) .
      also: O S V
    wanting-and-ordering.1:
      say: S [ men=i ] | O sendvich=sandwich | V xohlayman=want@want-with(xohlamoq) .
      not: sendvich xohlayman > xohlayman sendvich @verb-last / sendvich xohlaydi / sendvich xohlamoq @verb-agrees
    wanting-and-ordering.2:
      say: S [ siz=you ] | O shakar=sugar | V xohlaysizmi=want+QUESTION@want-with(xohlamoq) ?
      not: xohlaysizmi > xohlaysanmi / xohlaydimi / xohlaymanmi @verb-agrees
    wanting-and-ordering.3:
      say: S [ u=she ] | O guruch=rice | V xohlamaydi=want+not@want-with(xohlamoq) .
    wanting-and-ordering.4:
      say: X [ iltimos=please@request-with(iltimos) ] , | R menga=i+to | O salat=salad | V bering=give+IMPERATIVE>want .
      also:
        - R O V , X / R , X , O V
        - iltimos, salat bering.
        - salat bering, iltimos.
        - menga salat, iltimos.
        - iltimos, menga salat.
      not: menga > men / meni / mening @receiver-case(DATIVE)
    wanting-and-ordering.5:
      say: X [ iltimos=please@request-with(iltimos) ] , | R bizga=we+to | O sharbat=juice | V bering=give+IMPERATIVE>want .
      also:
        - R O V , X / R , X , O V
        - iltimos, sharbat bering.
        - sharbat bering, iltimos.
        - bizga sharbat, iltimos.
        - iltimos, bizga sharbat.
    story.1:
      say: E Saraning=sara+GENITIVE | C@focus-last qorni_och=hungry , | S2 u=she | O2 shoʻrva=soup | V2 ichmoqchi=drink+want .
      clauses: 2=main
    story.2:
      say: S Omar=omar | O ovqat=food | V pishiradi=cook , | L2 lekin=but | S2 shoʻrvasi=soup+his | C2 juda=very shoʻr=salty .
      clauses: 2=main
    story.3:
      say: S shoʻrvam=soup+my | E senga=you+DATIVE | V yoqdimi=like+QUESTION ?
    story.4:
      say: E menga=i+DATIVE | S kosasi=bowl+its | V yoqdi=like .
    story.5:
      say: S Omar=omar | O shoʻrvani=soup | V tatib_koʻradi=taste-verb | L2 va=and | R2 restoranga=restaurant+to | V2 qoʻngʻiroq_qiladi=call .
      clauses: 2=main
    story.6:
      say: X iltimos=please , | R bizga=we+to | O bitta=one pitsa=pizza | V yuboring=send+IMPERATIVE>want .
    story.7:
      say: S ofitsiant=waiter | O ularning=their manzilini=address | T allaqachon=already | V biladi=know .
  questions:
    - Saraga nima yoqadi? | Kosa. | Shoʻrva. | Non.
    - Omar nima buyurtma qiladi? | Pitsa. | Salat. | Guruch.

shopping:
  title: Xarid
  patterns:
    what-kind:
      name: Qanaqa ekanini aytish
      shape: S yangi O V
      notes: adjective-before-noun word-never-changes(yangi)
      forms:
        - koʻylak → oq koʻylak
        - qutilar → katta qutilar
    counting-and-amounts:
      name: Sanoq va miqdor
      shape:
        - S …ta O V
        - P S koʻp
      notes: singular-after-number word-before-noun(uchta)
      forms:
        - bir → bitta
        - uch → uchta pomidor
        - ikki → ikki shisha suv
  sentences:
    what-kind.1:
      say: S [ men=i ] | O oq=white@adjective-before-noun koʻylak=shirt | V olmoqchiman=get+want .
      not: oq koʻylak > koʻylak oq @adjective-before-noun / oqni koʻylak / oqning koʻylak @word-never-changes(oq)
    what-kind.2:
      say: E Ninaga=nina+DATIVE | S yangi=new@adjective-before-noun poyabzal=shoe | V kerak=need .
      also: S E V
      not: yangi poyabzal > poyabzal yangi @adjective-before-noun / yangilar poyabzal / yangiga poyabzal @word-never-changes(yangi)
    what-kind.3:
      say: E [ sizda=you+LOCATIVE ] | S katta=big@adjective-before-noun quti=box | V bormi=exist+QUESTION>have ?
      also: S E V
    what-kind.4:
      say: E unga=she+DATIVE | S qizil=red@adjective-before-noun koʻylak=dress | V yoqadi=like .
      also: S E V
      not: qizil koʻylak > koʻylak qizil @adjective-before-noun / qizili koʻylak / qizilni koʻylak @word-never-changes(qizil)
    what-kind.5:
      say: S bu=this>that — | C yaxshi=good@adjective-before-noun narx=price .
      also: bu narx yaxshi.
    counting-and-amounts.1:
      say: S Tom=tom | O uchta=three pomidor=tomato@singular-after-number | V sotib_oladi=buy .
      not: uchta pomidor > uchta pomidorlar @singular-after-number / uchtalar pomidor @word-not-needed(-lar) / uchtasi pomidor @word-not-needed(-si)
    counting-and-amounts.2:
      say: E bizga=we+DATIVE | S oltita=six tuxum=egg@singular-after-number | V kerak=need .
      also: S E V
      not: oltita tuxum > oltita tuxumlar @singular-after-number / oltitalar tuxum @word-not-needed(-lar) / oltita tuxumni @liked-thing-is-subject(kerak)
    counting-and-amounts.3:
      say: R [ menga=i+to ] | O ikki=two shisha=bottle@singular-after-number suv=water | V [ bering=give+IMPERATIVE>want ] .
      not: ikki shisha suv > ikki shishalar suv / ikki shisha suvlar @singular-after-number / shisha ikki suv @word-before-noun(ikki)
    counting-and-amounts.4:
      say: P bu=this koʻchada=street+on | S doʻkonlar=store+PLURAL | C koʻp=many>many+exist .
      also: S P C
      notes: no-verb-be
    counting-and-amounts.5:
      say: E [ mening=i+GENITIVE ] | S ozgina=a-little@word-before-noun(ozgina) pulim=money+my | V bor=exist>have .
    story.1:
      say: S Leo=leo | O yangi=new palto=coat | V olmoqchi=get+want .
    story.2:
      say: S u=he | M Mia=mia bilan=with | P qimmat=expensive doʻkonda=store+in | V yuribdi=walk:yurmoq>be .
    story.3:
      say: S Leo=leo | O beshta=five qora=black va=and toʻrtta=four koʻk=blue paltoni=coat | V kiyib_koʻradi=try-on .
    story.4:
      say: S bu=this paltolar=coat+PLURAL | E unga=he+DATIVE | V yoqmaydi=like+not .
    story.5:
      say: T keyin=then | S u=he | P stul=chair ustida=on | O jigarrang=brown paltoni=coat | V koʻrib_qoladi=see .
    story.6:
      say: S men=i | O mana_shu=this:mana_shu chiroyli=beautiful paltoni=coat | V xohlayman=want !
    story.7:
      say: X Leo=leo , | S bu=this>that | C oʻzingning=own+your eski=old paltong-ku=coat+your+EMPHASIS .
  questions:
    - Leo nechta qora paltoni kiyib koʻradi? | Beshta. | Toʻrtta. | Ikkita.
    - Leoga qaysi palto yoqadi? | Oʻzining eski paltosi. | Koʻk palto. | Mianing paltosi.

getting-to-know-you:
  title: Tanishuv
  patterns:
    asking-what-who:
      name: «Nima?» va «kim?» deb soʻrash
      shape:
        - S nimani V ?
        - S kim ?
      notes: question-word-in-place word-not-needed(-mi)
      forms:
        - nima → nimani
        - kim → kimda
    asking-where-when:
      name: «Qayerda?» va «qachon?» deb soʻrash
      shape:
        - S qayerda V ?
        - S qachon V ?
        - S qayerda ?
      notes: question-word-before-verb word-not-needed(-mi)
  sentences:
    asking-what-who.1:
      say: S [ sen=you ] | O nimani=what+ACCUSATIVE | V oʻrganasan=study:oʻrganmoq ?
      not: oʻrganasan > oʻrganasanmi @word-not-needed(-mi) / oʻrganadi / oʻrganmoq @verb-agrees
    asking-what-who.2:
      say: S [ sizning=your ] ismingiz=name+your@possessive-ending | C nima=what ?
      not: ismingiz > ism / ismim / ismi @possessive-ending
    asking-what-who.3:
      say: S anavi=that:anavi baland_boʻyli=tall ayol=woman | C kim=who ?
      also:
        - baland boʻyli anavi ayol kim?
        - C S
    asking-what-who.4:
      say: S bu=this soʻz=word | O nimani=what+ACCUSATIVE | V anglatadi=mean ?
      not: nimani anglatadi > nimani anglatadimi @word-not-needed(-mi) / nimada anglatadi / nimaning anglatadi @object-case(ACCUSATIVE)
    asking-what-who.5:
      say: E kimda=who+LOCATIVE@experiencer-case(LOCATIVE) | S savol=question | V bor=exist>have ?
      also: S E V
    asking-where-when.1:
      say: S [ sen=you ] | P qayerda=where@location-case(LOCATIVE) | V yashaysan=live ?
      not: qayerda yashaysan > qayerda yashaysanmi @word-not-needed(-mi) / qayer yashaysan / qayerni yashaysan @location-case(LOCATIVE)
    asking-where-when.2:
      say: S bazm=party | T qachon=when | V boshlanadi=start:boshlanmoq ?
      also: T S V
      not: qachon boshlanadi > qachonda boshlanadi @word-not-needed(-da) / qachon boshlaydi @transitive-pair(boshlanmoq,boshlamoq) / qachon boshlanmoq @verb-agrees
    asking-where-when.3:
      say: S hojatxona=restroom | P qayerda=where ?
      also: P S
      not: qayerda > qayer / qayerni / qayerning @location-case(LOCATIVE)
      notes: no-verb-be
    asking-where-when.4:
      say: S kutubxona=library | T qachon=when | V yopiladi=close:yopilmoq ?
      also: T S V
    asking-where-when.5:
      say: S [ bizning=our ] mehmonlarimiz=guest+PLURAL+our | P qayerda=where ?
      also: P S
    story.1:
      say: S Leo=leo | P poyezdda=train+in | M bir=INDEFINITE ayol=woman bilan=with | V gaplashadi=talk .
    story.2:
      say: P qayerda=where | V ishlaysiz=work+you ?
    story.3:
      say: P eski=old koʻprik=bridge yaqinidagi=near+ATTRIBUTIVE ofisda=office+in | V ishlayman=work+i .
    story.4:
      say: S singlim=younger-sister+my ham=also | P oʻsha_yerda=there:oʻsha_yerda | V ishlaydi=work , | S2 uning=her boshligʻi=boss | C2 juda=very qattiqqoʻl=strict !
      clauses: 2=main
    story.5:
      say: S singlingizning=younger-sister+your+GENITIVE ismi=name | C nima=what ?
    story.6:
      say: S uning=her ismi=name — | C Mia=mia .
    story.7:
      say: S uning=her oʻsha=that juda=very qattiqqoʻl=strict boshligʻi=boss | C menman=i+be .
  questions:
    - Ofis qayerda? | Koʻprik yaqinida. | Kutubxona yaqinida. | Mehmonxona yaqinida.
    - Poyezddagi ayol kim? | Mianing boshligʻi. | Mianing shifokori. | Mianing qoʻshnisi.

in-town:
  title: Shaharda
  patterns:
    going-and-coming:
      name: Biror joyga borish va biror joydan kelish
      shape:
        - S P+ga V
        - S P+dan V
      notes: destination-marker(-ga) source-marker(-dan) place-before-verb
      forms:
        - bozor → bozorga
        - park → parkka
        - Parij → Parijdan
    giving-instructions:
      name: Koʻrsatma berish
      shape:
        - O V
        - iltimos , O V+ing
      notes: command-form polite-ending(-ing) negative-command-with(-ma)
      forms:
        - ochmoq → och, oching
        - qaramoq → qara, qarang
        - unutmoq → unutma, unutmang
  sentences:
    going-and-coming.1:
      say: S Tom=tom | P bozorga=market+to@destination-marker(-ga) | V boradi=go .
      also: P S V
      not: bozorga > bozor / bozorda / bozorni @destination-marker(-ga)
    going-and-coming.2:
      say: S bu=this poyezd=train | P Parijdan=paris+from@source-marker(-dan) | V keladi=come .
      also: P S V
      not: Parijdan > Parij / Parijni / Parijning @source-marker(-dan)
    going-and-coming.3:
      say: S bu=this avtobus=bus | P aeroportga=airport+to@destination-marker(-ga) | V boradimi=go+QUESTION ?
      also: P S V
      not: aeroportga > aeroport / aeroportda / aeroportni @destination-marker(-ga)
    going-and-coming.4:
      say: S [ biz=we ] | T shanba=saturday kunlari=day+PLURAL | P plyajga=beach+to@destination-marker(-ga) | V boramiz=go .
      also: (S T P) V
    going-and-coming.5:
      say: S [ men=i ] | P vokzaldan=station+from@source-marker(-dan) | Pb ofisga=office+to@destination-marker(-ga) | V piyoda_boraman=walk .
      also: (S P Pb) V
    giving-instructions.1:
      say: X [ iltimos=please ] , | O eshikni=door+ACCUSATIVE | V oching=open+IMPERATIVE+POLITE@polite-ending(-ing) .
      also: O V , X / O , X , V
      not: oching > och @form-matches-listener / ochmoq / ochadi @command-form
    giving-instructions.2:
      say: P muyulishda=corner+at | Pb oʻngga=right-direction | V buriling=turn+IMPERATIVE+POLITE@polite-ending(-ing) .
      also: Pb P V
      not: buriling > buril @form-matches-listener / burilmoq / burilib @command-form
    giving-instructions.3:
      say: O xaritaga=map+to@verb-takes-case(qaramoq,DATIVE) | V qara=look+IMPERATIVE@command-form .
      not: xaritaga qara > xarita qara / xaritaning qara @verb-takes-case(qaramoq,DATIVE) / xaritaga qaramoq @command-form
    giving-instructions.4:
      say: O chiptangni=ticket+your | V unutma=forget+not+IMPERATIVE@negative-command-with(-ma) !
      not: unutma > unut emas / yoʻq unut / emas unut @negative-command-with(-ma)
    giving-instructions.5:
      say: X [ iltimos=please ] , | P shu_yerda=here:shu_yerda | V kutinglar=wait+IMPERATIVE+PLURAL@form-matches-listener .
      also: P V , X / P , X , V
    story.1:
      say: S Mia=mia | M Tomning=tom+GENITIVE iti=dog bilan=with | P parkka=park+to | V boradi=go .
    story.2:
      say: S u=she | O uyning=home+GENITIVE yoʻlini=way-route | V unutib_qoʻyadi=forget | L2 va=and | R2 Tomga=tom+to | V2 qoʻngʻiroq_qiladi=call .
      clauses: 2=main
    story.3:
      say: V xavotir_olma=worry+not+IMPERATIVE , | O2 itga=dog+to | V2 ergash=follow+IMPERATIVE .
      clauses: 2=main
    story.4:
      say: S it=dog | P parkdan=park+from | Pb bozorga=market+to | V yuguradi=run .
    story.5:
      say: P u_yerda=there | S it=dog | V oʻtirib_oladi=sit | L2 va=and | O2 katta=big suyakka=bone+to | V2 qarab_turadi=look .
      clauses: 2=main
    story.6:
      say: S Mia=mia | T oʻn=ten daqiqa=minute | V kutadi=wait , | T2 keyin=then | O2 suyakni=bone | V2 sotib_oladi=buy .
      clauses: 2=main
    story.7:
      say: T mana_endi=now:endi | S it=dog | O uyning=home+GENITIVE yoʻlini=way-route | V eslaydi=remember !
  questions:
    - It qayerga yuguradi? | Bozorga. | Vokzalga. | Plyajga.
    - Mia nima sotib oladi? | Suyak. | Xarita. | Chipta.

free-time:
  title: Boʻsh vaqt
  patterns:
    being-able:
      name: Nima qila olishingizni aytish
      shape:
        - S O V+a oladi
        - S O V+a olmaydi
      notes: ability-with(-a_olmoq) one-verb-changes
      forms:
        - suzmoq → suza olaman
        - oʻqimoq → oʻqiy olaman
        - kelmoq → kela olmayman
    how-often:
      name: Qanchalik tez-tez ekanini aytish
      shape:
        - S T O V
        - T S O V
      notes: frequency-before-verb present-for-habit
      forms:
        - kun → har kuni
        - hafta → haftada bir marta
  sentences:
    being-able.1:
      say: S [ men=i ] | V suza=swim+CONVERB olaman=can@ability-with(-a_olmoq) .
      not: suza > suzmoq / suz @verb-form-before(olmoq,CONVERB) / suzadi @one-verb-changes
    being-able.2:
      say: S Omar=omar | O gitara=guitar | V chala=play-music+CONVERB oladi=can@ability-with(-a_olmoq) .
      not: chala oladi > oladi chala @helper-after-verb / chalmoq oladi @verb-form-before(olmoq,CONVERB) / chala olaman @verb-agrees
    being-able.3:
      say: S [ sen=you ] | V raqsga_tusha=dance+CONVERB olasanmi=can+QUESTION@ability-with(-a_olmoq) ?
    being-able.4:
      say: S otam=father+my | V qoʻshiq_ayta=sing+CONVERB olmaydi=can+not@ability-with(-a_olmoq) .
      not: olmaydi > oladi emas @negative-in-verb / olmayman / olmaysan @verb-agrees
    being-able.5:
      say: S [ biz=we ] | T ertaga=tomorrow | V kela=come+CONVERB olamiz=can@ability-with(-a_olmoq) .
      also: T S V
    how-often.1:
      say: S Leo=leo | T tez-tez=often@doubling | V sayohat_qiladi=travel .
      also: T S V
      not: tez-tez sayohat_qiladi > tez-tezda sayohat_qiladi @word-not-needed(-da) / tez-tez sayohat_qilmoq / tez-tez sayohat_qilaman @verb-agrees
    how-often.2:
      say: S [ men=i ] | T har=every@word-before-noun(har) kuni=day | V [ kitob=book ] oʻqiyman=read .
      also: T S V
      not: har kuni > kuni har @word-before-noun(har) / har kunlar / har kunlari @singular-after-number
    how-often.3:
      say: S [ biz=we ] | T baʼzan=sometimes | O eski=old filmlarni=movie+PLURAL | V tomosha_qilamiz=watch@present-for-habit .
      also: (S T O) V
    how-often.4:
      say: S [ u=she ] | P mashinada=car+in | T doim=always | O musiqa=music | V tinglaydi=listen@present-for-habit .
      also: (S P T) O V
    how-often.5:
      say: S [ ular=they ] | T haftada=week+in>week+every@time-marker(-da) bir_marta=once | O tennis=tennis | V oʻynashadi=play .
      also: T S O V
      not: haftada > hafta / haftani / haftaning @time-marker(-da)
    story.1:
      say: S Nina=nina | T tez-tez=often | P daryoga=river+to | V boradi=go , | L2 lekin=but | V2 suza=swim olmaydi=can+not+she .
      clauses: 2=main
    story.2:
      say: S janob_Silva=mr-silva | T har=every kuni=day ertalab=morning | P u_yerda=there | V suzadi=swim .
    story.3:
      say: R menga=i+to | V oʻrgata=teach olasizmi=can+you+QUESTION ?
    story.4:
      say: "X ha=yes , | L lekin=but | E menga=i+DATIVE ham=also | S yordam=help-noun | V kerak=need : | S2 men=i | O2 surat=photo | V2 yubora=send olmayman=can+not ."
      clauses: 2=main
    story.5:
      say: S ular=they | T har=every shanba=saturday | M birga=together | V mashq_qilishadi=practice-verb .
    story.6:
      say: T endi=now:endi | S Nina=nina | V suza=swim oladi=can .
    story.7:
      say: S janob_Silva=mr-silva | L esa=whereas>and | T har=every kuni=day | O mushugining=cat+his+GENITIVE yigirmata=twenty suratini=photo | V yuboradi=send !
  questions:
    - Nina bilan janob Silva qachon birga mashq qilishadi? | Har shanba. | Har kuni ertalab. | Har yakshanba.
    - Janob Silvaning suratlarida nima bor? | Mushugi. | Bogʻi. | Daryo.
