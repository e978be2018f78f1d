first-sentences:
  title: İlk cümleler
  patterns:
    who-does-what:
      name: Kim ne yapıyor?
      shape: S O V
      notes: verb-last verb-agrees subject-in-verb
      forms:
        - ben → içiyorum
        - sen → içiyorsun
        - o → içiyor
        - biz → içiyoruz
        - siz → içiyorsunuz
        - onlar → içiyorlar
    who-someone-is:
      name: Birinin kim olduğu
      shape:
        - S C
        - ben C+im
        - sen C+sin
      notes: no-verb-be complement-after-subject vowel-harmony
      forms:
        - ben → öğretmenim, öğrenciyim
        - sen → öğretmensin, doktorsun
        - o → öğretmen
        - biz → öğretmeniz, komşuyuz
        - siz → öğretmensiniz
  sentences:
    who-does-what.1:
      say: S Mia=mia | O çay=tea | V içiyor=drink@verb-agrees .
      also: O V S
      not: içiyor > içiyorum / içiyorsun @verb-agrees / içmek @form-needed(PRESENT)
    who-does-what.2:
      say: S [ ben=i ] | O İngilizce=english | V konuşuyorum=speak+i@subject-in-verb .
      also: O V S
      not: konuşuyorum > konuşuyor / konuşuyorsun @verb-agrees / konuşiyorum @vowel-harmony
    who-does-what.3:
      say: E bize=we+to@experiencer-case(DATIVE) | S [ bir=INDEFINITE ] taksi=taxi | V lazım=necessary:lazım>need .
      also:
        - S V E
        - bir taksi lazım.
      not: bize > biz / bizi / bizden @experiencer-case(DATIVE)
    who-does-what.4:
      say: S Omar=omar | O ekmek=bread | V alıyor=buy@verb-agrees .
      also: O V S
      not: alıyor > alıyorum / alıyoruz @verb-agrees / aliyor @vowel-harmony
    who-does-what.5:
      say: S çocuklar=child+PLURAL@plural-form | O elma=apple@specific-object-marked | V yiyor=eat .
      also: O V S
      not: yiyor > yiyorum / yiyorsun @verb-agrees / yemek @form-needed(PRESENT)
    who-someone-is.1:
      say: S Sara=sara | C [ bir=INDEFINITE ] doktor=doctor+be@no-verb-be .
      not: bir doktor > doktor bir @word-before-noun(bir) / bir doktorum / bir doktorsun @word-agrees-with(doktor,Sara)
    who-someone-is.2:
      say: S [ ben=i ] | C öğrenciyim=student+be+i@person-ending-on(öğrenci) .
      also: C S
      not: öğrenciyim > öğrencisin @word-agrees-with(öğrenciyim,ben) / öğrenciyum @vowel-harmony / öğrenciim @form-by-previous-sound(-yim)
    who-someone-is.3:
      say: S o=he | C [ bir=INDEFINITE ] öğretmen=teacher+be@no-verb-be .
      also: C S
      not: bir öğretmen > öğretmen bir @word-before-noun(bir) / bir öğretmensin / bir öğretmeniz @word-agrees-with(öğretmen,o)
    who-someone-is.4:
      say: S [ biz=we ] | C komşuyuz=neighbor+be+we@person-ending-on(komşu) .
      also: C S
      not: komşuyuz > komşuyum / komşusun @word-agrees-with(komşuyuz,biz) / komşuyiz @vowel-harmony
    who-someone-is.5:
      say: S [ sen=you ] | C [ bir=INDEFINITE ] ressamsın=artist+be+you@person-ending-on(ressam) !
      also: C S
      not: ressamsın > ressam @person-ending-on(ressam) / ressamım @word-agrees-with(ressamsın,sen) / ressamsin @vowel-harmony
    story.1:
      say: S Tom=tom ile=and:ile Mia=mia | C komşu=neighbor+be .
    story.2:
      say: S Tom=tom | O bir=INDEFINITE balık=fish | V pişiriyor=cook .
    story.3:
      say: S Mia=mia | O pencereyi=window+ACCUSATIVE@specific-object-marked | V açıyor=open .
    story.4:
      say: S bir=INDEFINITE kedi=cat | O balığı=fish+ACCUSATIVE | V çalıyor=steal !
    story.5:
      say: S Tom=tom ile=and:ile Mia=mia | V gülüyor=laugh .
    story.6:
      say: O ekmek=bread | V yiyorlar=eat+they@subject-in-verb .
    story.7:
      say: S onlar=they | T artık=now:artık | C arkadaş=friend+be .
  questions:
    - Pencereyi kim açıyor? | Mia. | Tom. | Kedi.
    - Tom ile Mia ne yiyor? | Ekmek. | Balık. | Elma.

daily-life:
  title: Günlük hayat
  patterns:
    saying-when:
      name: Zaman belirtme
      shape:
        - S T V
        - T S V
      notes: time-before-verb time-marker(-da) present-for-habit
      forms:
        - sabah → sabahları
        - gece → geceleri
        - pazar → pazar günleri
        - saat dokuz → saat dokuzda
    saying-where:
      name: Yer belirtme
      shape:
        - S P+de V
        - S P+de
      notes: location-case(LOCATIVE) place-before-verb position-noun(altında)
      forms:
        - ev → evde
        - okul → okulda
        - sınıf → sınıfta
        - yatak → yatağın altında
        - masa → masanın üstünde
  sentences:
    saying-when.1:
      say: S Nina=nina | T sabahları=morning+PLURAL+in@time-marker(-ları) | V koşuyor=run .
      also:
        - T S V
        - T V S
        - S V T
      not: koşuyor > koşuyorum / koşuyorsun @verb-agrees / koşiyor @vowel-harmony
    saying-when.2:
      say: S [ ben=i ] | T bugün=today | V çalışıyorum=work+i@subject-in-verb .
      also:
        - T S V
        - T V S
        - S V T
      not: bugün > bugünde / bugünü / bugünler @word-never-changes(bugün)
    saying-when.3:
      say: S banka=bank | T [ saat=oclock ] dokuzda=nine+at@time-marker(-da) | V açılıyor=open:açılmak .
      also:
        - T S V
        - T V S
      not: saat dokuzda > saat dokuz @time-marker(-da) / saat dokuzde @vowel-harmony / dokuzda saat @word-before-word(saat,dokuzda)
    saying-when.4:
      say: S [ biz=we ] | T pazar=sunday günleri=day+PLURAL>on@time-marker(günleri) | O futbol=soccer | V oynuyoruz=play+we .
      also:
        - T S O V
        - T O V S
        - S O V T
      not: pazar günleri > günleri pazar @word-before-word(pazar,günleri) / pazar günler @form-needed(POSSESSIVE) / pazar günları @vowel-harmony
    saying-when.5:
      say: S [ o=he ] | T geceleri=night+PLURAL+at@time-marker(-leri) | V yazıyor=write .
      also:
        - T S V
        - T V S
        - S V T
      not: geceleri yazıyor > geceları yazıyor @vowel-harmony / geceleri yazıyorum / geceleri yazıyorsun @verb-agrees
    saying-where.1:
      say: S Sara=sara | P [ bir=INDEFINITE ] hastanede=hospital+at@place-marker(-de) | V çalışıyor=work .
      also:
        - P S V
        - P V S
      not: hastanede > hastane / hastaneyi @location-case(LOCATIVE) / hastaneda @vowel-harmony
    saying-where.2:
      say: S [ ben=i ] | P nehrin=river+of yakınında=near@position-noun(yakınında) | V yaşıyorum=live+i .
      also:
        - P S V
        - P V S
      not: nehrin yakınında > yakınında nehrin @word-after-noun(yakınında) / nehrin yakını @location-case(LOCATIVE) / nehirde yakınında @postposition-takes-case(yakınında,GENITIVE)
    saying-where.3:
      say: S anahtarlar=key+PLURAL | P masanın=table+of üstünde=on+be@position-noun(üstünde) .
      also: P S
      not: masanın üstünde > üstünde masanın @word-after-noun(üstünde) / masanın üstüne @location-case(LOCATIVE) / masayı üstünde @postposition-takes-case(üstünde,GENITIVE)
      notes: no-verb-be
    saying-where.4:
      say: S kedi=cat | P yatağın=bed+of@stem-changes(yatak) altında=under@position-noun(altında) | V uyuyor=sleep .
      also:
        - P S V
        - P V S
        - S V P
      not: yatağın altında > altında yatağın @word-after-noun(altında) / yatakın altında @stem-changes(yatak) / yatağın altına @location-case(LOCATIVE)
    saying-where.5:
      say: S [ biz=we ] | P evdeyiz=home+at+be+we@person-ending-on(evde) .
      also: P S
      not: evdeyiz > evde @person-ending-on(evde) / evdeyim @word-agrees-with(evdeyiz,biz) / evdayız @vowel-harmony
    story.1:
      say: S Omar=omar | P bir=INDEFINITE okulda=school+at | V çalışıyor=work .
    story.2:
      say: T bugün=today | Tb geç=late-adv | V uyanıyor=wake-up+he .
    story.3:
      say: O kahvaltısını=breakfast+his | P otobüste=bus+in | V yapıyor=do+he>eat+he .
    story.4:
      say: T saat=oclock sekizde=eight+at | P sınıfta=classroom+in | V oluyor=be+he .
    story.5:
      say: L ama=but | S çocuklar=child+PLURAL | P orada=there | X değil=not+be .
    story.6:
      say: S Sara=sara | T saat=oclock dokuzda=nine+at | V arıyor=call .
    story.7:
      say: X Omar=omar , | S bugün=today | C tatil=holiday+be !
  questions:
    - Omar kahvaltısını nerede yapıyor? | Otobüste. | Evde. | Okulda.
    - Sara ne zaman arıyor? | Saat dokuzda. | Saat sekizde. | Gece.

yes-and-no:
  title: Evet ve hayır
  patterns:
    saying-no:
      name: Olumsuz cümle kurma
      shape:
        - S O V+miyor
        - S C değil
      notes: negative-in-verb negation-with(değil) vowel-harmony
      forms:
        - içiyor → içmiyor
        - anlıyorum → anlamıyorum
        - turistiz → turist değiliz
    yes-no-questions:
      name: Evet-hayır soruları
      shape:
        - S O V mi ?
        - S C mi ?
      notes: question-with(mi) person-ending-on(mi) vowel-harmony
      forms:
        - duruyor → duruyor mu?
        - biliyorsunuz → biliyor musunuz?
        - biliyorlar → biliyorlar mı?
        - otelde → otelde mi?
  sentences:
    saying-no.1:
      say: S [ ben=i ] | O et=meat | V yemiyorum=eat+not+i@negative-in-verb .
      also: O V S
      not: yemiyorum > yiyorum değil / hayır yiyorum @negative-in-verb / yemiyor @verb-agrees
    saying-no.2:
      say: S Mia=mia | O kahve=coffee | V içmiyor=drink+not@negative-in-verb .
      also: O V S
      not: içmiyor > değil içmek @negative-in-verb / içmeyor @form-of-word(-me,-miyor) / içmiyorum @verb-agrees
    saying-no.3:
      say: X özür_dilerim=sorry , | V anlamıyorum=understand+not+i@negative-in-verb .
      also: V , X
      not: anlamıyorum > anlıyorum değil / değil anlıyorum @negative-in-verb / anlamiyorum @vowel-harmony
    saying-no.4:
      say: S [ biz=we ] | C turist=tourist | X değiliz=not+be+we@negation-with(değil) .
      also: C X S
      not: turist değiliz > değil turistiz @negation-after-denied / turistiz değil / turistiz değiliz @person-ending-on(değil)
    saying-no.5:
      say: S telefon=phone | P çantada=bag+in | X değil=not+be@negation-with(değil) .
      also: P X S
    yes-no-questions.1:
      say: S [ siz=you:siz@polite-you(siz) ] | O İngilizce=english | V biliyor=know>speak musunuz=QUESTION+you@question-with(mu) ?
      also: O V S
      not: biliyor musunuz > biliyorsunuz mu @person-ending-on(mu) / biliyor misiniz @vowel-harmony / musunuz biliyor @question-particle-after-focus(mu)
    yes-no-questions.2:
      say: O yardıma=help-noun+to | S ihtiyacın=need+your>need+you | V var=exist>need mı=QUESTION@question-with(mı) ?
      also:
        - S V O
        - yardıma mı ihtiyacın var?
      not: mı > mi / mu / mü @vowel-harmony
    yes-no-questions.3:
      say: S tren=train | P burada=here | V duruyor=stop mu=QUESTION@question-with(mu) ?
      also:
        - P S V
        - P V S
        - S V P
      not: duruyor mu > duruyor mi / duruyor mü @vowel-harmony / duruyor musun @verb-agrees
    yes-no-questions.4:
      say: S Leo=leo | P otelde=hotel+at+be mi=QUESTION@question-with(mi) ?
      also: P S
      not: otelde mi > mi otelde @question-particle-after-focus(mi) / otelde mı / otelde mü @vowel-harmony
    yes-no-questions.5:
      say: S [ onlar=they ] | O adresi=address+ACCUSATIVE@specific-object-marked | V biliyorlar=know+they mı=QUESTION@question-with(mı) ?
      also: (S O V)
    story.1:
      say: S kedi=cat | O yemek=food:yemek>eat | V yemiyor=eat+not | L2 ve=and | S2 Bay_Silva=mr-silva | O2 Sara'yı=sara | V2 arıyor=call .
      clauses: 2=main
    story.2:
      say: E kedinin=cat+of | O ilaca=medicine+to | S ihtiyacı=need+its | V var=exist>need mı=QUESTION ?
    story.3:
      say: X üzgünüm=sorry:üzgünüm , | V bilmiyorum=know+not+i .
    story.4:
      say: T akşam=evening | S Sara=sara | P bahçede=garden+in | O Tom'u=tom ve=and kediyi=cat | V görüyor=see .
    story.5:
      say: X Tom=tom , | S sen=you | O kediyi=cat | V besliyor=feed musun=QUESTION+you ?
    story.6:
      say: X evet=yes , | S Mia=mia da=also | V besliyor=feed .
      notes: left-unsaid
    story.7:
      say: X Bay_Silva=mr-silva , | E kedinin=cat+of | O doktora=doctor+to | S ihtiyacı=need+its | V yok=exist+not>need+not !
  questions:
    - Sara kediyi nerede görüyor? | Bahçede. | Yatağın altında. | Nehrin yakınında.
    - Kediyi kim besliyor? | Tom ile Mia. | Sara ile Omar. | Leo ile Nina.

family:
  title: Aile
  patterns:
    having-something:
      name: Sahip olduklarını söyleme
      shape:
        - E+in S+i var
        - E+in S+i yok
      notes: have-as-existence(var) possessive-ending absence-with(yok)
      forms:
        - benim → arabam var
        - senin → araban var
        - onun → arabası var
        - bizim → arabamız var
        - sizin → arabanız var
        - onların → arabaları var
    whose-it-is:
      name: Kimin olduğunu söyleme
      shape:
        - S benim C+im
        - S …-in C+i
      notes: owner-before-thing owner-case(GENITIVE) possessive-ending
      forms:
        - aile → benim ailem
        - şemsiye → senin şemsiyen
        - anne → onun annesi
        - Sara, koca → Sara'nın kocası
  sentences:
    having-something.1:
      say: E Tom'un=tom+of@owner-case(GENITIVE) | S [ bir=INDEFINITE ] köpeği=dog+his@possessive-ending | V var=exist>have@have-as-existence(var) .
      also: S V E
      not: Tom'un bir köpeği > Tom bir köpeği @owner-case(GENITIVE) / Tom'un bir köpek @possessive-ending / Tom'un bir köpeki @stem-changes(köpek)
    having-something.2:
      say: E [ benim=my>i ] | S [ bir=INDEFINITE ] ağabeyim=older-brother+my@possessive-ending | V var=exist>have@have-as-existence(var) .
      also: S V E
      not: benim bir ağabeyim > ben bir ağabeyim @owner-case(GENITIVE) / benim bir ağabeyin / benim bir ağabeyi @possessive-ending
    having-something.3:
      say: E [ sizin=your:sizin>you ] | S çocuğunuz=child+your@possessive-ending | V var=exist>have@have-as-existence(var) mı=QUESTION ?
      also:
        - S V E
        - E V S
    having-something.4:
      say: E [ onların=their>they ] | S [ bir=INDEFINITE ] kızları=daughter+their@possessive-ending | V var=exist>have@have-as-existence(var) .
      also: S V E
      not: onların bir kızları > onlar bir kızları @owner-case(GENITIVE) / onların bir kızım / onların bir kızımız @possessive-ending
    having-something.5:
      say: E [ bizim=our>we ] | S arabamız=car+our | V yok=exist+not>have+not@absence-with(yok) .
      also: S V E
      not: arabamız yok > arabamız var değil @absence-with(yok) / arabam yok @possessive-ending / arabamız yokuz @word-never-changes(yok)
    whose-it-is.1:
      say: S bu=this | C [ benim=my ] ailem=family+my@possessive-ending .
      also: C S
      not: ailem > ailen / ailesi / ailemiz @possessive-ending
      notes: no-verb-be
    whose-it-is.2:
      say: S Omar=omar , | C Sara'nın=sara+of@owner-before-thing kocası=husband+her@possessive-ending .
      also: C S
      not: Sara'nın kocası > Sara kocası @owner-case(GENITIVE) / Sara'nın koca @possessive-ending / Sara'nin kocası @vowel-harmony
    whose-it-is.3:
      say: S bu=this | C [ senin=your ] şemsiyen=umbrella+your@possessive-ending mi=QUESTION+be ?
      also: C S
      not: şemsiyen > şemsiyem / şemsiyesi / şemsiyemiz @possessive-ending
    whose-it-is.4:
      say: S [ onun=her ] annesi=mother+her@possessive-ending | C hemşire=nurse+be .
      also: C S
      not: onun annesi > o annesi @owner-case(GENITIVE) / onun annem / onun anneyi @possessive-ending
    whose-it-is.5:
      say: E [ bizim=our ] anne_babamızın=parent+our+of@owner-case(GENITIVE) | S [ bir=INDEFINITE ] çiftliği=farm+their@possessive-ending | V var=exist>have .
      also: S V E
    story.1:
      say: S Mia=mia , | P Bay_Silva'nın=mr-silva+of kitabında=book+his+in | O bir=INDEFINITE fotoğraf=photo | V buluyor=find .
    story.2:
      say: P@place-first fotoğrafta=photo+in , | Pb motosikletin=motorcycle+of üstünde=on | S genç=young bir=INDEFINITE adam=man | V var=exist>be .
    story.3:
      say: S bu=this | C sizin=your:sizin oğlunuz=son+your mu=QUESTION+be ?
    story.4:
      say: X hayır=no , | S o=that | C benim=i+be !
    story.5:
      say: S motosiklet=motorcycle | P garajımda=garage+my+in+be , | S2 anahtarı=key+its da=also>and | P2 bende=i+at>i+have .
      clauses: 2=main
    story.6:
      say: T bugün=today | S vaktiniz=time:vakit+your | V var=exist>have mı=QUESTION ?
    story.7:
      say: T öğleden_sonra=afternoon | S komşular=neighbor+PLURAL | O Mia=mia ile=and:ile Bay_Silva'yı=mr-silva | P motosikletin=motorcycle+of üstünde=on | V görüyor=see !
  questions:
    - Mia fotoğrafı nerede buluyor? | Bir kitapta. | Bir çantada. | Garajda.
    - Fotoğraftaki adam kim? | Bay Silva. | Bay Silva'nın oğlu. | Sara'nın kocası.

at-home:
  title: Evde
  patterns:
    describing-things:
      name: Bir şeyin nasıl olduğu
      shape:
        - S C
        - ben C+im
      notes: no-verb-be complement-after-subject person-ending-on(yorgun)
      forms:
        - o → yorgun
        - ben → yorgunum
        - sen → yorgunsun
    what-is-there:
      name: Bir yerde ne olduğunu söyleme
      shape:
        - P+de S var
        - P+de S yok
      notes: existence-with(var) absence-with(yok) place-first
  sentences:
    describing-things.1:
      say: S mutfak=kitchen | C küçük=small+be@no-verb-be .
      not: küçük > küçük var @word-not-needed(var) / küçüksün / küçüğüm @word-agrees-with(küçük,mutfak)
    describing-things.2:
      say: S su=water | C soğuk=cold+be@no-verb-be .
      not: soğuk > soğuk olmak @no-verb-be / soğuklar / soğuksun @word-agrees-with(soğuk,su)
    describing-things.3:
      say: S eviniz=house+your | C [ çok=very ] güzel=beautiful+be@no-verb-be !
      also: çok güzel eviniz!
      not: güzel > güzelsiniz / güzeller @word-agrees-with(güzel,eviniz) / güzel var @word-not-needed(var)
    describing-things.4:
      say: S havlular=towel+PLURAL | C temiz=clean+be@no-verb-be mi=QUESTION ?
      also: C S
    describing-things.5:
      say: S [ ben=i ] | C çok=very yorgunum=tired+be+i@person-ending-on(yorgun) .
      also: C S
      not: yorgunum > yorgun @person-ending-on(yorgun) / yorgunim @vowel-harmony / yorgunsun @word-agrees-with(yorgunum,ben)
    what-is-there.1:
      say: P@place-first bahçede=garden+in | S [ bir=INDEFINITE ] ağaç=tree | V var=exist@existence-with(var) .
      also: S V P
      not: bahçede > bahçe / bahçeye @location-case(LOCATIVE) / bahçeda @vowel-harmony
    what-is-there.2:
      say: P@place-first rafta=shelf+on | S@focus-before-verb fincanlar=cup+PLURAL | V var=exist@existence-with(var) .
      also: S V P
      not: rafta > rafda @form-by-previous-sound(-ta) / rafte @vowel-harmony / raf @location-case(LOCATIVE)
    what-is-there.3:
      say: P@place-first banyoda=bathroom+in | S@focus-before-verb duş=shower | V var=exist@existence-with(var) mı=QUESTION ?
      also:
        - S V P
        - P V S
        - S P V
    what-is-there.4:
      say: P@place-first buzdolabında=fridge+in | S@focus-before-verb süt=milk | V yok=exist+not@absence-with(yok) .
      also:
        - S V P
        - S P V
      not: yok > var değil / değil var / hayır var @absence-with(yok)
    what-is-there.5:
      say: P@place-first odamda=room+my+in | S [ bir=INDEFINITE ] fare=mouse | V var=exist@existence-with(var) !
      also: S V P
      not: odamda > odam / odamı @location-case(LOCATIVE) / odamde @vowel-harmony
    story.1:
      say: S Mia'nın=mia+of dairesi=apartment+her | C güzel=nice+be | L2 ama=but | S2 hiç=none sandalye=chair | V2 yok=exist+not .
      clauses: 2=main
    story.2:
      say: S bugün=today | C onun=her doğum_günü=birthday+her+be | L2 ve=and | S2 Mia=mia>she | C2 yalnız=alone+be .
      clauses: 2=main
    story.3:
      say: T akşam=evening | O bir=INDEFINITE ses=noise:ses | V duyuyor=hear+she .
    story.4:
      say: P@place-first kapıda=door+at | S insanlar=people | V var=exist !
    story.5:
      say: S bunlar=this+PLURAL>they | C onun=her komşuları=neighbor+PLURAL+her+be .
    story.6:
      say: S Tom=tom | O bir=INDEFINITE pasta=cake | V getiriyor=bring , | S2 herkes=everyone de=also>and | O2 bir=INDEFINITE sandalye=chair | V2 getiriyor=bring .
      clauses: 2=main
    story.7:
      say: T şimdi=now | S daire=apartment | C dolu=full+be | L2 ve=and | S2 Mia=mia | C2 mutlu=happy+be .
      clauses: 2=main
  questions:
    - Kapıda kim var? | Mia'nın komşuları. | Mia'nın anne babası. | Mia'nın ağabeyi.
    - Herkes ne getiriyor? | Bir sandalye. | Bir fincan. | Bir kitap.

food:
  title: Yemek
  patterns:
    liking-things:
      name: Sevdiklerini söyleme
      shape:
        - S O+i seviyor
        - S O+i sevmiyor
      notes: like-with(sevmek) object-case(ACCUSATIVE) specific-object-marked
      forms:
        - çikolata → çikolatayı
        - bu restoran → bu restoranı
    wanting-and-ordering:
      name: İsteme ve sipariş verme
      shape:
        - S O istiyor
        - O istiyorum , lütfen
      notes: want-with(istemek) object-before-verb
      forms:
        - ben → istiyorum
        - biz → istiyoruz
        - siz → ister misiniz?
  sentences:
    liking-things.1:
      say: S [ ben=i ] | O çikolatayı=chocolate+ACCUSATIVE | V seviyorum=like+i@like-with(sevmek) .
      also:
        - O S V
        - O V S
        - S V O
      not: çikolatayı > çikolataya / çikolatadan @verb-takes-case(sevmek,ACCUSATIVE) / çikolatayi @vowel-harmony
    liking-things.2:
      say: S [ sen=you ] | O peynir=cheese | V seviyor=like@like-with(sevmek) musun=QUESTION+you ?
      also:
        - O V S
        - S V O
    liking-things.3:
      say: S [ benim=my ] kızım=daughter+my | O sebze=vegetable | V sevmiyor=like+not@like-with(sevmek) .
      also: O V S
      not: kızım sebze sevmiyor > kızıma sebze sevmiyor @like-with(sevmek) / kızım sebze sevmiyorum @verb-agrees / kızım sebzeye sevmiyor @verb-takes-case(sevmek,ACCUSATIVE)
    liking-things.4:
      say: S [ biz=we ] | O bu=this restoranı=restaurant+ACCUSATIVE@specific-object-marked | V seviyoruz=like+we .
      also: (S O V)
      not: restoranı > restoran @specific-object-marked / restorana / restorandan @verb-takes-case(sevmek,ACCUSATIVE)
    liking-things.5:
      say: S çocuklar=child+PLURAL | O dondurmayı=ice-cream+ACCUSATIVE | V çok=much>love seviyor=like>love@like-with(sevmek) .
      also:
        - O S V
        - O V S
        - S V O
        - çocuklar dondurmayı seviyor.
      not: dondurmayı > dondurmaya / dondurmadan @verb-takes-case(sevmek,ACCUSATIVE) / dondurmaı @form-by-previous-sound(-yı)
    wanting-and-ordering.1:
      say: S [ ben=i ] | O [ bir=INDEFINITE ] sandviç=sandwich | V istiyorum=want+i@want-with(istemek) .
      also: O V S
      not: istiyorum > istiyor / istiyorsun @verb-agrees / isteyorum @stem-changes(istemek)
    wanting-and-ordering.2:
      say: O şeker=sugar | V ister=want@want-with(istemek) misiniz=QUESTION+you ?
      also: V O
      not: ister misiniz > istersiniz mi @person-ending-on(mi) / ister musunuz @vowel-harmony / misiniz ister @question-particle-after-focus(mi)
    wanting-and-ordering.3:
      say: S [ o=she ] | O pilav=rice | V istemiyor=want+not@want-with(istemek) .
      also: O V S
      not: istemiyor > istemiyorum / istemiyorsun @verb-agrees / istemıyor @vowel-harmony
    wanting-and-ordering.4:
      say: S [ ben=i ] | O [ bir=INDEFINITE ] salata=salad | V istiyorum=want+i@want-with(istemek) , | X [ lütfen=please ] .
      also:
        - (X S) O V
        - O V S , X
    wanting-and-ordering.5:
      say: S [ biz=we ] | O meyve_suyu=juice | V istiyoruz=want+we@want-with(istemek) , | X [ lütfen=please ] .
      also:
        - (X S) O V
        - O V S , X
      not: istiyoruz > istiyorum / istiyorlar / istiyor @verb-agrees
    story.1:
      say: S Sara=sara | C aç=hungry+be | L2 ve=and | O2 çorba=soup | V2 istiyor=want .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V yemek_yapıyor=cook:yemek_yapmak | L2 ama=but | S2 çorbası=soup+his | C2 çok=very tuzlu=salty+be .
      clauses: 2=main
    story.3:
      say: O çorbamı=soup+my | V beğendin=like:beğenmek+PAST+you mi=QUESTION ?
    story.4:
      say: O kâseyi=bowl | V beğendim=like:beğenmek+PAST+i .
    story.5:
      say: S Omar=omar | O çorbayı=soup | V tadıyor=taste-verb | L2 ve=and | O2 bir=INDEFINITE restoranı=restaurant | V2 arıyor=call .
      clauses: 2=main
    story.6:
      say: O bir=INDEFINITE pizza=pizza | V istiyoruz=want+we , | X lütfen=please .
    story.7:
      say: S garson=waiter | O onların=their adresini=address+their | T zaten=already | V biliyor=know .
  questions:
    - Sara neyi beğeniyor? | Kâseyi. | Çorbayı. | Ekmeği.
    - Omar ne sipariş ediyor? | Pizza. | Salata. | Pilav.

shopping:
  title: Alışveriş
  patterns:
    what-kind:
      name: Nasıl bir şey olduğunu söyleme
      shape: S … bir O V
      notes: adjective-before-noun word-before-word(beyaz,bir) word-never-changes(beyaz)
      forms:
        - gömlek → beyaz gömlek
        - bir gömlek → beyaz bir gömlek
        - gömlekler → beyaz gömlekler
    counting-and-amounts:
      name: Sayılar ve miktarlar
      shape:
        - S üç O V
        - P birçok S var
      notes: singular-after-number word-before-noun(üç)
      forms:
        - domatesler → üç domates
        - mağazalar → birçok mağaza
        - su → iki şişe su
  sentences:
    what-kind.1:
      say: S [ ben=i ] | O beyaz=white@adjective-before-noun [ bir=INDEFINITE ] gömlek=shirt | V istiyorum=want+i .
      also:
        - O V S
        - ben bir beyaz gömlek istiyorum.
      not: beyaz bir gömlek > gömlek beyaz bir / gömlek bir beyaz @adjective-before-noun / beyazı bir gömlek @word-never-changes(beyaz)
    what-kind.2:
      say: E Nina'nın=nina+of | O yeni=new@adjective-before-noun ayakkabılara=shoe+PLURAL+to | S ihtiyacı=need+her | V var=exist>need .
      also:
        - O E S V
        - O S V E
        - E S V O
      not: yeni ayakkabılara > yeniler ayakkabılara / yeniye ayakkabılara / yenilere ayakkabılara @word-never-changes(yeni)
    what-kind.3:
      say: S büyük=big@adjective-before-noun [ bir=INDEFINITE ] kutunuz=box+your | V var=exist>have+you mı=QUESTION ?
      also:
        - bir büyük kutunuz var mı?
        - V S
    what-kind.4:
      say: O kırmızı=red@adjective-before-noun elbiseyi=dress+ACCUSATIVE | V beğeniyor=like:beğenmek+she .
      also: V O
      not: kırmızı elbiseyi > kırmızıyı elbiseyi / kırmızıya elbiseyi @word-never-changes(kırmızı) / kırmızı elbiseyı @vowel-harmony
    what-kind.5:
      say: S bu=this>that | C iyi=good@adjective-before-noun [ bir=INDEFINITE ] fiyat=price+be .
      also:
        - C S
        - bu fiyat iyi.
    counting-and-amounts.1:
      say: S Tom=tom | O üç=three domates=tomato@singular-after-number | V alıyor=buy .
      also: O V S
      not: üç domates > üç domatesler @singular-after-number / domates üç @word-before-noun(üç) / üçler domates @word-never-changes(üç)
    counting-and-amounts.2:
      say: E bize=we+to | S altı=six yumurta=egg@singular-after-number | V lazım=necessary:lazım>need .
      also:
        - S V E
        - S E V
        - altı yumurta lazım.
      not: altı yumurta > altı yumurtalar @singular-after-number / yumurta altı / yumurtalar altı @word-before-noun(altı)
    counting-and-amounts.3:
      say: S [ ben=i ] | O iki=two şişe=bottle@singular-after-number su=water | V istiyorum=want+i .
      also: O V S
      not: iki şişe su > iki şişeler su / iki şişe sular @singular-after-number / iki su şişe @word-before-word(şişe,su)
    counting-and-amounts.4:
      say: P@place-first bu=this sokakta=street+in | S@focus-before-verb birçok=many mağaza=store@singular-after-number | V var=exist .
      also: S V P
    counting-and-amounts.5:
      say: E [ benim=my>i ] | S biraz=a-little@word-before-noun(biraz) param=money+my | V var=exist>have .
      also:
        - S V E
        - biraz param var benim.
        - benim param var biraz.
    story.1:
      say: S Leo=leo | O yeni=new bir=INDEFINITE palto=coat | V istiyor=want .
    story.2:
      say: S o=he ve=and Mia=mia | P pahalı=expensive bir=INDEFINITE mağazada=store+in+be .
    story.3:
      say: S Leo=leo | O beş=five siyah=black palto=coat ve=and dört=four mavi=blue palto=coat | V deniyor=try-on .
    story.4:
      say: O bu=this paltoları=coat+PLURAL | V beğenmiyor=like:beğenmek+not+he .
    story.5:
      say: T sonra=then | P bir=INDEFINITE sandalyenin=chair+of üstünde=on | O kahverengi=brown bir=INDEFINITE palto=coat | V görüyor=see+he .
    story.6:
      say: O bu=this güzel=beautiful paltoyu=coat | V istiyorum=want+i !
    story.7:
      say: X Leo=leo , | S o=that | C senin=your eski=old palton=coat+your+be .
  questions:
    - Leo kaç siyah palto deniyor? | Beş. | Dört. | İki.
    - Leo hangi paltoyu beğeniyor? | Kendi eski paltosunu. | Mavi bir paltoyu. | Mia'nın paltosunu.

getting-to-know-you:
  title: Tanışma
  patterns:
    asking-what-who:
      name: Ne ve kim soruları
      shape:
        - S ne V ?
        - S ne ?
        - S kim ?
      notes: question-word-in-place word-not-needed(mi)
      forms: kim → kimin, kime, kimi
    asking-where-when:
      name: Nerede ve ne zaman soruları
      shape:
        - S nerede V ?
        - S ne zaman V ?
        - S nerede ?
      notes: question-word-before-verb word-not-needed(mi)
  sentences:
    asking-what-who.1:
      say: S [ sen=you ] | O ne=what@question-word-in-place | V okuyorsun=study+you ?
      also: O V S
      not: okuyorsun > okuyor musun / okuyorsun mu @word-not-needed(mu) / okuyor @verb-agrees
    asking-what-who.2:
      say: S [ sizin=your:sizin ] adınız=name+your | C ne=what+be@question-word-in-place ?
      also: adınız ne sizin?
      not: ne > ne mi @word-not-needed(mi) / kim @word-for-this-sense(ne,kim) / nesiniz @word-agrees-with(ne,adınız)
    asking-what-who.3:
      say: S şu=that:şu uzun_boylu=tall kadın=woman | C kim=who+be@question-word-in-place ?
      also:
        - C S
        - uzun boylu şu kadın kim?
    asking-what-who.4:
      say: S bu=this kelime=word | C ne=what@question-word-in-place | V demek=mean:demek ?
      also: C V S
      not: ne demek > demek ne @question-word-before-verb / ne demek mi @word-not-needed(mi) / kim demek @word-for-this-sense(ne,kim)
    asking-what-who.5:
      say: E kimin=who+of@owner-case(GENITIVE) | S [ bir=INDEFINITE ] sorusu=question+POSSESSIVE | V var=exist>have ?
      not: kimin > kim / kimi / kimden @owner-case(GENITIVE)
    asking-where-when.1:
      say: S [ sen=you ] | P nerede=where@question-word-before-verb | V yaşıyorsun=live+you ?
      also: P V S
      not: nerede > nereye / nereden @location-case(LOCATIVE) / nereda @vowel-harmony
    asking-where-when.2:
      say: S parti=party | T ne_zaman=when@question-word-before-verb | V başlıyor=start ?
      also:
        - T V S
        - T S V
      not: ne_zaman başlıyor > başlıyor ne_zaman @question-word-before-verb / ne_zaman başlıyor mu @word-not-needed(mu) / ne_zaman başlayor @stem-changes(başlamak)
    asking-where-when.3:
      say: S tuvalet=restroom | P nerede=where+be@question-word-in-place ?
      also: P S
      not: nerede > nereye / nereyi @location-case(LOCATIVE) / neredesin @word-agrees-with(nerede,tuvalet)
    asking-where-when.4:
      say: S kütüphane=library | T ne_zaman=when@question-word-before-verb | V kapanıyor=close:kapanmak ?
      also:
        - T V S
        - T S V
      not: ne_zaman kapanıyor > kapanıyor ne_zaman @question-word-before-verb / ne_zaman kapanıyor mu @word-not-needed(mu) / ne_zaman kapaniyor @vowel-harmony
    asking-where-when.5:
      say: S [ bizim=our ] misafirlerimiz=guest+PLURAL+our | P nerede=where+be@question-word-in-place ?
      also: P S
    story.1:
      say: S Leo=leo | P trende=train+in | M bir=INDEFINITE kadınla=woman+with | V konuşuyor=talk .
    story.2:
      say: P nerede=where | V çalışıyorsunuz=work+you ?
    story.3:
      say: P eski=old köprünün=bridge+of yakınında=near | Pb bir=INDEFINITE ofiste=office+in | V çalışıyorum=work+i .
    story.4:
      say: S kız_kardeşim=younger-sister+my de=also | P orada=there | V çalışıyor=work | L2 ve=and | S2 patronu=boss+her | C2 çok=very sert=strict+be !
      clauses: 2=main
    story.5:
      say: S kız_kardeşinizin=younger-sister+your+of adı=name+her | C ne=what+be ?
    story.6:
      say: S adı=name+her | C Mia=mia+be .
    story.7:
      say: C onun=her o=that çok=very sert=strict patronu=boss+her | S@focus-last benim=i+be .
  questions:
    - Ofis nerede? | Köprünün yakınında. | Kütüphanenin yakınında. | Otelin yakınında.
    - Trendeki kadın kim? | Mia'nın patronu. | Mia'nın doktoru. | Mia'nın komşusu.

in-town:
  title: Şehirde
  patterns:
    going-and-coming:
      name: Bir yere gitme, bir yerden gelme
      shape:
        - S P+e V
        - S P+den V
      notes: destination-case(DATIVE) source-case(ABLATIVE) vowel-harmony
      forms:
        - pazar → pazara, pazardan
        - ev → eve, evden
        - bahçe → bahçeye, bahçeden
        - Paris → Paris'e, Paris'ten
    giving-instructions:
      name: Talimat verme
      shape:
        - O V
        - lütfen O V+in
        - O V+me
      notes: command-form polite-ending(-in) negative-command-with(-me)
      forms:
        - bakmak → bak, bakın
        - beklemek → bekle, bekleyin
        - unutmak → unutma, unutmayın
  sentences:
    going-and-coming.1:
      say: S Tom=tom | P pazara=market+to@destination-marker(-a) | V gidiyor=go .
      also:
        - P S V
        - P V S
      not: pazara > pazarda / pazarı @destination-case(DATIVE) / pazare @vowel-harmony
    going-and-coming.2:
      say: S bu=this tren=train | P Paris'ten=paris+from@source-marker(-ten) | V geliyor=come .
      also:
        - P S V
        - P V S
      not: Paris'ten > Paris'den @form-by-previous-sound(-ten) / Paris'tan @vowel-harmony / Paris @source-case(ABLATIVE)
    going-and-coming.3:
      say: S bu=this otobüs=bus | P havalimanına=airport+to@destination-case(DATIVE) | V gidiyor=go mu=QUESTION ?
      also:
        - P S V
        - P V S
        - S V P
    going-and-coming.4:
      say: S [ biz=we ] | T cumartesi=saturday günleri=day+PLURAL>on | P plaja=beach+to@destination-marker(-a) | V gidiyoruz=go+we .
      also:
        - (S T P) V
        - (T P) V S
        - S P V T
      not: plaja > plajda / plaj @destination-case(DATIVE) / plaje @vowel-harmony
    going-and-coming.5:
      say: S [ ben=i ] | P istasyondan=station+from@source-marker(-dan) | Pb ofise=office+to@destination-marker(-e) | V yürüyorum=walk+i .
      also:
        - (S P Pb) V
        - P Pb V S
    giving-instructions.1:
      say: X [ lütfen=please ] | O kapıyı=door+ACCUSATIVE | V açın=open+IMPERATIVE+POLITE@polite-ending(-ın) .
      also: (X O V)
      not: açın > açmak @command-form / açin / açun @vowel-harmony
    giving-instructions.2:
      say: P köşeden=corner+from | Pb sağa=right-direction | V dönün=turn+IMPERATIVE+POLITE@polite-ending(-ün) .
      also:
        - Pb P V
        - Pb V P
      not: dönün > dönmek @command-form / dönin / dönun @vowel-harmony
    giving-instructions.3:
      say: O haritaya=map+to@verb-takes-case(bakmak,DATIVE) | V bak=look+IMPERATIVE@command-form .
      also: V O
      not: haritaya > haritayı / harita @verb-takes-case(bakmak,DATIVE) / haritaye @vowel-harmony
    giving-instructions.4:
      say: O biletini=ticket+your+ACCUSATIVE | V unutma=forget+not+IMPERATIVE@negative-command-with(-ma) !
      also: V O
      not: unutma > unut değil / değil unut @negative-command-with(-ma) / unutme @vowel-harmony
    giving-instructions.5:
      say: X [ lütfen=please ] | P burada=here | V bekleyin=wait+IMPERATIVE+PLURAL@command-form .
      also: (X P V)
      not: bekleyin > beklein @form-by-previous-sound(-yin) / bekleyın @vowel-harmony / beklemek @command-form
    story.1:
      say: S Mia=mia , | M Tom'un=tom+of köpeğiyle=dog+his+with | P parka=park+to | V gidiyor=go .
    story.2:
      say: O evin=home+of yolunu=way-route+its | V unutuyor=forget+she | L2 ve=and | O2 Tom'u=tom | V2 arıyor=call .
      clauses: 2=main
    story.3:
      say: V merak_etme=worry:merak_etmek+not+IMPERATIVE , | O2 köpeği=dog | V2 takip=follow et=follow+PART+IMPERATIVE .
      clauses: 2=main
    story.4:
      say: S köpek=dog | P parktan=park+from | Pb pazara=market+to | V koşuyor=run .
    story.5:
      say: S köpek=dog | P orada=there | V oturuyor=sit | L2 ve=and | O2 büyük=big bir=INDEFINITE kemiğe=bone+to | V2 bakıyor=look .
      clauses: 2=main
    story.6:
      say: S Mia=mia | T on=ten dakika=minute | V bekliyor=wait , | T2 sonra=then da=also>and | O2 kemiği=bone | V2 satın_alıyor=buy:satın_almak .
      clauses: 2=main
    story.7:
      say: S köpek=dog | O evin=home+of yolunu=way-route+its | T@focus-before-verb şimdi=now | V hatırlıyor=remember !
  questions:
    - Köpek nereye koşuyor? | Pazara. | İstasyona. | Plaja.
    - Mia ne satın alıyor? | Bir kemik. | Bir harita. | Bir bilet.

free-time:
  title: Boş zaman
  patterns:
    being-able:
      name: Yapabildiklerini söyleme
      shape:
        - S V+ebiliyor
        - S V+ebilir
        - S V+emiyor
      notes: ability-with(-ebil) negation-with(-eme) vowel-harmony
      forms:
        - yüzmek → yüzebiliyorum, yüzemiyorum
        - çalmak → çalabiliyor, çalamıyor
        - gelmek → gelebiliriz, gelemeyiz
    how-often:
      name: Sıklık belirtme
      shape: S T O V+r
      notes: frequency-before-verb present-for-habit
      forms:
        - okumak → okur, okurum
        - izlemek → izler, izleriz
        - etmek → eder
        - gelmek → gelir
  sentences:
    being-able.1:
      say: S [ ben=i ] | V yüzebiliyorum=swim+can+i@ability-with(-ebil) .
      also: V S
      not: yüzebiliyorum > yüzabiliyorum @vowel-harmony / yüzbiliyorum @ability-with(-ebil) / yüzebiliyor @verb-agrees
    being-able.2:
      say: S Omar=omar | O gitar=guitar | V çalabiliyor=play-music+can@ability-with(-abil) .
      also: O V S
      not: çalabiliyor > çalebiliyor @vowel-harmony / oynayabiliyor @word-for-this-sense(çalmak,oynamak) / çalabiliyorum @verb-agrees
    being-able.3:
      say: S [ sen=you ] | V dans=dance edebiliyor=dance+PART+can@ability-with(-ebil) musun=QUESTION+you ?
      also: V S
    being-able.4:
      say: S [ benim=my ] babam=father+my | V şarkı=song>sing söyleyemiyor=say+can+not>sing+can+not@negation-with(-eme) .
      also: V S
      not: söyleyemiyor > söyleyebilmiyor @negation-with(-eme) / söyleyamıyor @vowel-harmony / söyleyemiyorum @verb-agrees
    being-able.5:
      say: S [ biz=we ] | T yarın=tomorrow | V gelebiliriz=come+can+we@ability-with(-ebil) .
      also:
        - T S V
        - T V S
        - S V T
      not: gelebiliriz > gelabiliriz @vowel-harmony / gelebilirim / gelebilir @verb-agrees
    how-often.1:
      say: S Leo=leo | T sık_sık=often | V seyahat=travel eder=travel+PART+HABITUAL@present-for-habit .
      also:
        - T S V
        - T V S
        - S V T
      not: eder > eter @stem-changes(etmek) / ederim / edersin @verb-agrees
    how-often.2:
      say: S [ ben=i ] | T her=every gün=day | O [ kitap=book>read ] | V okurum=read+HABITUAL+i@present-for-habit .
      also:
        - T S O V
        - T O V S
        - S O V T
      not: her gün > gün her @word-before-noun(her) / her günler @singular-after-number / hep gün @word-for-this-sense(her,hep)
    how-often.3:
      say: S [ biz=we ] | T bazen=sometimes | O eski=old filmler=movie+PLURAL | V izleriz=watch+HABITUAL+we@present-for-habit .
      also:
        - T S O V
        - T O V S
        - S O V T
      not: izleriz > izlerim / izler @verb-agrees / izlerız @vowel-harmony
    how-often.4:
      say: P arabada=car+in | T her_zaman=always | O müzik=music | V dinler=listen+HABITUAL+she@present-for-habit .
      also:
        - T P O V
        - T O V P
        - P O V T
    how-often.5:
      say: S [ onlar=they ] | T haftada=week+in>week+every@time-case(LOCATIVE) bir=one>once [ kez=time-occasion>once ] | O tenis=tennis | V oynarlar=play+HABITUAL+they .
      also:
        - T S O V
        - T O V S
        - S O V T
      not: haftada > hafta / haftayı @time-case(LOCATIVE) / haftade @vowel-harmony
    story.1:
      say: S Nina=nina | T sık_sık=often | P nehre=river+to | V gidiyor=go | L2 ama=but | V2 yüzemiyor=swim+can+not+she .
      clauses: 2=main
    story.2:
      say: S Bay_Silva=mr-silva | T her=every sabah=morning | P orada=there | V yüzüyor=swim .
    story.3:
      say: R bana=i+to | V öğretebilir=teach+can misiniz=QUESTION+you ?
    story.4:
      say: "X evet=yes | L ama=but | E benim=my>i de=also | O yardıma=help-noun+to | S ihtiyacım=need+my | V var=exist>need : | O2 fotoğraf=photo | V2 gönderemiyorum=send+can+not+i ."
      clauses: 2=main
    story.5:
      say: T her=every cumartesi=saturday | M birlikte=together | V çalışıyorlar=practice-verb:çalışmak+they .
    story.6:
      say: S Nina=nina | T artık=now:artık | V yüzebiliyor=swim+can .
    story.7:
      say: S Bay_Silva=mr-silva da=also>and | T her=every gün=day | O kedisinin=cat+his+of yirmi=twenty fotoğrafını=photo+its | V gönderiyor=send !
  questions:
    - Nina ile Bay Silva ne sıklıkla birlikte çalışıyor? | Her cumartesi. | Her sabah. | Her pazar.
    - Bay Silva'nın fotoğraflarında ne var? | Kedisi. | Bahçesi. | Nehir.
