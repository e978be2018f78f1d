first-sentences:
  title: İlk cümlələr
  patterns:
    who-does-what:
      name: Kim nə edir
      shape: S O V
      notes: verb-last verb-agrees subject-in-verb
      forms:
        - mən → içirəm
        - sən → içirsən
        - o → içir
    who-someone-is:
      name: Kim kimdir
      shape: S C+dır
      notes: be-for-identity(-dır) vowel-harmony
      forms:
        - mən → həkiməm
        - sən → həkimsən
        - o → həkimdir
  sentences:
    who-does-what.1:
      say: S Mia=mia | O çay=tea | V içir=drink@verb-agrees .
      not: çay içir > çay içirəm / çay içirsən / çay içmək @verb-agrees
    who-does-what.2:
      say: S [ mən=i ] | M ingiliscə=english:ingiliscə | V danışıram=speak@verb-agrees .
      not: danışıram > danışır / danışırsan @verb-agrees / danışirəm @vowel-harmony
    who-does-what.3:
      say: E [ bizə=we+DATIVE@experiencer-case(DATIVE) ] | S taksi=taxi | C lazımdır=need .
      also:
        - S E C
        - S C E
      not: bizə > biz / bizi / bizdə @experiencer-case(DATIVE)
    who-does-what.4:
      say: S Ömər=omar | O çörək=bread | V alır=buy@verb-agrees .
      not: alır > alıram / alırsan @verb-agrees / alir @vowel-harmony
    who-does-what.5:
      say: S uşaqlar=child+PLURAL@plural-form | O alma=apple | V yeyirlər=eat@verb-agrees .
    who-someone-is.1:
      say: S Sara=sara | C həkimdir=doctor+be@be-for-identity(-dir) .
      not: həkimdir > həkimdur / həkimdır @vowel-harmony / həkiməm @word-agrees-with(həkimdir,Sara)
    who-someone-is.2:
      say: S [ mən=i ] | C tələbəyəm=student+be@person-ending-on(tələbə) .
      not: tələbəyəm > tələbədir / tələbəsən @word-agrees-with(tələbəyəm,mən) / tələbəyam @vowel-harmony
    who-someone-is.3:
      say: S [ o=he ] , | C müəllimdir=teacher+be@be-for-identity(-dir) .
      not: müəllimdir > müəlliməm / müəllimsən @word-agrees-with(müəllimdir,o) / müəllimdur @vowel-harmony
    who-someone-is.4:
      say: S [ biz=we ] | C qonşuyuq=neighbor+be@person-ending-on(qonşu) .
      not: qonşuyuq > qonşudur / qonşuyam @word-agrees-with(qonşuyuq,biz) / qonşuyik @vowel-harmony
    who-someone-is.5:
      say: S [ sən=you ] | C rəssamsan=artist+be@person-ending-on(rəssam) !
      not: rəssamsan > rəssamdır / rəssamam @word-agrees-with(rəssamsan,sən) / rəssamsən @vowel-harmony
    story.1:
      say: S Tom=tom və=and Mia=mia | C qonşudurlar=neighbor+be .
    story.2:
      say: S Tom=tom | O balıq=fish | V bişirir=cook .
    story.3:
      say: S Mia=mia | O pəncərəni=window+ACCUSATIVE | V açır=open .
    story.4:
      say: S bir=INDEFINITE pişik=cat | O balığı=fish+ACCUSATIVE | V oğurlayır=steal !
    story.5:
      say: S Tom=tom və=and Mia=mia | V gülürlər=laugh .
    story.6:
      say: S onlar=they | O çörək=bread | V yeyirlər=eat .
    story.7:
      say: T indi=now | S onlar=they | C dostdurlar=friend+be .
  questions:
    - Pəncərəni kim açır? | Mia. | Tom. | Pişik.
    - Tom və Mia nə yeyirlər? | Çörək. | Balıq. | Alma.

daily-life:
  title: Gündəlik həyat
  patterns:
    saying-when:
      name: Vaxtı bildirmək
      shape: S T V
      notes: time-before-verb verb-last
      forms:
        - səhər → səhərlər
        - saat doqquz → saat doqquzda
    saying-where:
      name: Yeri bildirmək
      shape:
        - S P+da V
        - S P+dadır
      notes: location-case(LOCATIVE) place-before-verb vowel-harmony
      forms:
        - ev → evdə
        - xəstəxana → xəstəxanada
        - masa → masanın üstündə
  sentences:
    saying-when.1:
      say: S Nina=nina | T səhərlər=morning+PLURAL@time-before-verb | V qaçır=run .
      also: T S V
      not: səhərlər > səhərlar @vowel-harmony / səhərlərin / səhərin @form-of-word(səhər,səhərlər)
    saying-when.2:
      say: S [ mən=i ] | T bu_gün=today@time-before-verb | V işləyirəm=work .
      also: T S V
    saying-when.3:
      say: S bank=bank | T [ saat=oclock ] doqquzda=nine+at@time-case(LOCATIVE) | V açılır=open:açılmaq .
      also: T S V
      not: saat doqquzda > saat doqquzu / saatda doqquz @time-case(LOCATIVE) / saat doqquzdə @vowel-harmony
    saying-when.4:
      say: S [ biz=we ] | T bazar_günləri=sunday+PLURAL@plural-form | O futbol=soccer | V oynayırıq=play .
      also: T S O V
      not: oynayırıq > oynayır / oynayıram / oynayırsınız @verb-agrees
    saying-when.5:
      say: S [ o=he ] , | T gecələr=night+PLURAL@time-before-verb | V yazır=write .
      also: T S V
    saying-where.1:
      say: S Sara=sara | P xəstəxanada=hospital+at@location-case(LOCATIVE) | V işləyir=work .
      also: P S V
      not: xəstəxanada > xəstəxana / xəstəxananı @location-case(LOCATIVE) / xəstəxanadə @vowel-harmony
    saying-where.2:
      say: S [ mən=i ] | P çayın=river+GENITIVE yaxınlığında=near@position-noun(yaxınlığında) | V yaşayıram=live .
      also: P S V
    saying-where.3:
      say: S açarlar=key+PLURAL | P masanın=table+GENITIVE üstündədir=on+be@position-noun(üstündə) .
      also: P S
      not: masanın üstündədir > üstündədir masanın @word-after-noun(üstündə) / masaya üstündədir / masada üstündədir @postposition-takes-case(üstündə,GENITIVE)
    saying-where.4:
      say: S pişik=cat | P çarpayının=bed+GENITIVE altında=under@position-noun(altında) | V yatır=sleep .
      also: P S V
      not: çarpayının altında > altında çarpayının @word-after-noun(altında) / çarpayıda altında @postposition-takes-case(altında,GENITIVE) / çarpayının altı @location-case(LOCATIVE)
    saying-where.5:
      say: S [ biz=we ] | P evdəyik=home+at+be@location-case(LOCATIVE) .
      not: evdəyik > evik @location-case(LOCATIVE) / evdayıq @vowel-harmony / evdədir @word-agrees-with(evdəyik,biz)
    story.1:
      say: S Ömər=omar | P məktəbdə=school+at | V işləyir=work .
    story.2:
      say: T bu_gün=today | S o=he , | Tb gec=late-adv | V oyanır=wake-up .
    story.3:
      say: O səhər_yeməyini=breakfast+ACCUSATIVE | P avtobusda=bus+in | V yeyir=eat+he .
    story.4:
      say: T saat=oclock səkkizdə=eight+at | S o=he , | C sinifdədir=classroom+in+be .
    story.5:
      say: L amma=but | S uşaqlar=child+PLURAL | P orada=there | V yoxdur=not+exist:yox .
    story.6:
      say: T saat=oclock doqquzda=nine+at | S Sara=sara | V zəng_edir=call .
    story.7:
      say: X Ömər=omar , | S bu_gün=today | C bayramdır=holiday+be !
  questions:
    - Ömər səhər yeməyini harada yeyir? | Avtobusda. | Evdə. | Məktəbdə.
    - Sara nə vaxt zəng edir? | Saat doqquzda. | Saat səkkizdə. | Gecə.

yes-and-no:
  title: Bəli və xeyr
  patterns:
    saying-no:
      name: İnkar etmək
      shape:
        - S O V+mır
        - S C deyil
      notes: negative-in-verb negation-with(deyil)
      forms:
        - içir → içmir
        - alır → almır
        - turistik → turist deyilik
    yes-no-questions:
      name: «Bəli-xeyr» sualları
      shape:
        - S O V ?
        - S O V+mı ?
      notes: question-by-intonation question-with(-mı)
      forms: bilir → bilir? bilirmi?
  sentences:
    saying-no.1:
      say: S [ mən=i ] | O ət=meat | V yemirəm=eat+not@negative-in-verb .
      not: yemirəm > yeyirəm deyil / yox yeyirəm @negative-in-verb / yemir @verb-agrees
    saying-no.2:
      say: S Mia=mia | O qəhvə=coffee | V içmir=drink+not@negative-in-verb .
      not: içmir > içir deyil @negative-in-verb / içmur @vowel-harmony / içmirəm @verb-agrees
    saying-no.3:
      say: X bağışlayın=sorry , | S [ mən=i ] | V başa_düşmürəm=understand+not@negative-in-verb .
      also:
        - S V , X
        - S , X , V
    saying-no.4:
      say: S [ biz=we ] | C turist=tourist | V deyilik=not+COPULA@negation-with(deyil) .
      not: turist deyilik > turistik deyil / turist deyil @person-ending-on(deyil) / turist yoxuq @word-for-this-sense(deyil,yox)
    saying-no.5:
      say: S telefon=phone | P çantada=bag+in | V deyil=not+COPULA@negation-with(deyil) .
      also: P V S
    yes-no-questions.1:
      say: S [ siz=you:siz+POLITE@polite-you(siz) ] | M ingiliscə=english:ingiliscə | V danışırsınız=speak@question-by-intonation ?
      also: M V S
      not: danışırsınız > danışırsan / danışır / danışıram @verb-agrees
    yes-no-questions.2:
      say: E [ sənə=you+DATIVE ] | S kömək=help-noun | C lazımdır=need@question-by-intonation ?
      also:
        - S C E
        - S E C
      not: sənə > sən / səni / səndə @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: S qatar=train | P burada=here | V dayanırmı=stop+QUESTION@question-with(-mı) ?
      also:
        - P S V
        - S V P
      not: dayanırmı > dayanırmi / dayanırmu / dayanırmü @vowel-harmony
    yes-no-questions.4:
      say: S Leo=leo | P oteldədir=hotel+at+be@question-by-intonation ?
      not: oteldədir > oteldir @location-case(LOCATIVE) / oteldadır @vowel-harmony / oteldəyəm @word-agrees-with(oteldədir,Leo)
    yes-no-questions.5:
      say: S [ onlar=they ] | O ünvanı=address+ACCUSATIVE@specific-object-marked | V bilirlərmi=know+QUESTION@question-with(-mi) ?
      also:
        - O S V
        - O V S
    story.1:
      say: S pişik=cat | O yemək=food | V yemir=eat+not | L2 və=and | S2 cənab_Silva=mr-silva | R2 Saraya=sara+DATIVE | V2 zəng_edir=call .
      clauses: 2=main
    story.2:
      say: E pişiyə=cat+DATIVE | S dərman=medicine | C lazımdır=need ?
    story.3:
      say: X bağışlayın=sorry , | V bilmirəm=know+not+i .
    story.4:
      say: T axşam=evening | S Sara=sara | P bağda=garden+in | O Tomu=tom+ACCUSATIVE və=and pişiyi=cat+ACCUSATIVE | V görür=see .
    story.5:
      say: X Tom=tom , | S sən=you | O pişiyi=cat+ACCUSATIVE | V yedizdirirsən=feed ?
    story.6:
      say: X hə=yes:hə , | O pişiyi=cat+ACCUSATIVE | S Mia=mia da=also | V yedizdirir=feed .
    story.7:
      say: X cənab_Silva=mr-silva , | E pişiyə=cat+DATIVE | S həkim=doctor | C lazım=need | V deyil=not+COPULA !
  questions:
    - Sara pişiyi harada görür? | Bağda. | Çarpayının altında. | Çayın yaxınlığında.
    - Pişiyi kim yedizdirir? | Tom və Mia. | Sara və Ömər. | Leo və Nina.

family:
  title: Ailə
  patterns:
    having-something:
      name: Kimin nəyi var
      shape:
        - E+ın S+ı var
        - E+ın S+ı yoxdur
      notes: have-as-existence(var) possessive-ending absence-with(yoxdur)
      forms:
        - mən → mənim itim var
        - Tom → Tomun iti var
    whose-it-is:
      name: Kimə məxsusdur
      shape: S C+dır
      notes: owner-before-thing owner-case(GENITIVE) possessive-ending
      forms:
        - mən → mənim ailəm
        - sən → sənin ailən
        - Sara → Saranın ailəsi
  sentences:
    having-something.1:
      say: E Tomun=tom+GENITIVE@owner-case(GENITIVE) | S iti=dog+POSSESSIVE@possessive-ending | V var=exist>have@have-as-existence(var) .
      not: Tomun iti > Tom iti @owner-case(GENITIVE) / Tomun it / Tomun itim @possessive-ending
    having-something.2:
      say: E [ mənim=i+GENITIVE ] | S böyük=big>older-brother qardaşım=older-brother+POSSESSIVE@possessive-ending | V var=exist>have@have-as-existence(var) .
      not: qardaşım > qardaş / qardaşı / qardaşın @possessive-ending
    having-something.3:
      say: E [ sizin=you:siz+GENITIVE ] | S uşaqlarınız=child+PLURAL+POSSESSIVE@possessive-ending | V var=exist>have@have-as-existence(var) ?
      also: S V E
    having-something.4:
      say: E onların=they+GENITIVE | S [ bir=one ] qızı=daughter+POSSESSIVE | V var=exist>have@have-as-existence(var) .
    having-something.5:
      say: E [ bizim=we+GENITIVE ] | S maşınımız=car+POSSESSIVE | V yoxdur=not+exist:yox>not+have@absence-with(yoxdur) .
      also: S V E
      not: yoxdur > deyil / var deyil / varmır @absence-with(yoxdur)
    whose-it-is.1:
      say: S bu=this | C [ mənim=my ] ailəmdir=family+my+be@possessive-ending .
      also: C S
      not: ailəmdir > ailəsidir / ailəndir @possessive-ending / ailəmdur @vowel-harmony
    whose-it-is.2:
      say: S Ömər=omar | C Saranın=sara+GENITIVE@owner-case(GENITIVE) əridir=husband+POSSESSIVE+be@possessive-ending .
      not: Saranın əridir > Sara əridir / Saraya əridir @owner-case(GENITIVE) / Saranın ərdir @possessive-ending
    whose-it-is.3:
      say: S bu=this çətir=umbrella | C sənindir=your+be@owner-case(GENITIVE) ?
      also: C S
    whose-it-is.4:
      say: S [ onun=her ] anası=mother+her@possessive-ending | C tibb_bacısıdır=nurse+be .
      not: anası > ana / anam / anan @possessive-ending
    whose-it-is.5:
      say: E [ bizim=our ] valideynlərimizin=parent+PLURAL+our+GENITIVE@possessive-ending | S ferması=farm+POSSESSIVE | V var=exist>have .
    story.1:
      say: S Mia=mia | P cənab_Silvanın=mr-silva+GENITIVE kitabında=book+in | O bir=INDEFINITE şəkil=photo | V tapır=find .
    story.2:
      say: P şəkildə=photo+in | S gənc=young bir=INDEFINITE kişi=man | C motosikletin=motorcycle+GENITIVE üstündədir=on+be .
    story.3:
      say: S bu=this | C sizin=your:sizin oğlunuzdur=son+be ?
    story.4:
      say: X xeyr=no , | S bu=this>that | C mənəm=i+be !
    story.5:
      say: S motosiklet=motorcycle | P qarajımdadır=garage+my+in+be , | S2 açarı=key+POSSESSIVE da=also>and | P2 məndədir=i+at+be>i+have .
      clauses: 2=main
    story.6:
      say: T bu_gün=today | S vaxtınız=time+you:siz | V var=exist>have ?
    story.7:
      say: T günortadan_sonra=afternoon | S qonşular=neighbor+PLURAL | O Mianı=mia+ACCUSATIVE və=and cənab_Silvanı=mr-silva+ACCUSATIVE | P motosikletdə=motorcycle+on | V görürlər=see !
  questions:
    - Mia şəkli harada tapır? | Kitabda. | Çantada. | Qarajda.
    - Şəkildəki kişi kimdir? | Cənab Silva. | Cənab Silvanın oğlu. | Saranın əri.

at-home:
  title: Evdə
  patterns:
    describing-things:
      name: Əşyanı təsvir etmək
      shape: S C+dır
      notes: complement-after-subject vowel-harmony
      forms:
        - kiçik → kiçikdir
        - soyuq → soyuqdur
    what-is-there:
      name: Harada nə var
      shape:
        - P+da S var
        - P+da S yoxdur
      notes: existence-with(var) absence-with(yoxdur) place-first
  sentences:
    describing-things.1:
      say: S mətbəx=kitchen | C kiçikdir=small+be@person-ending-on(kiçik) .
      not: kiçikdir > kiçikdur / kiçikdır @vowel-harmony / kiçiksən @word-agrees-with(kiçikdir,mətbəx)
    describing-things.2:
      say: S su=water | C soyuqdur=cold+be@vowel-harmony .
      not: soyuqdur > soyuqdir / soyuqdür / soyuqdır @vowel-harmony
    describing-things.3:
      say: S [ sizin=your:sizin ] eviniz=house+POSSESSIVE | C gözəldir=beautiful+be@person-ending-on(gözəl) !
    describing-things.4:
      say: S dəsmallar=towel+PLURAL | C təmizdir=clean+be@things-plural-as-singular ?
      not: təmizdir > təmizlər @things-plural-as-singular / təmizdur @vowel-harmony / təmizik @word-agrees-with(təmizdir,dəsmallar)
    describing-things.5:
      say: S [ mən=i ] | C çox=very yorğunam=tired+be@person-ending-on(yorğun) .
    what-is-there.1:
      say: P bağda=garden+in | S [ bir=INDEFINITE ] ağac=tree | V var=exist@existence-with(var) .
      not: bağda > bağ / bağa / bağı @location-case(LOCATIVE)
    what-is-there.2:
      say: P rəfdə=shelf+on | S fincanlar=cup+PLURAL | V var=exist@existence-with(var) .
    what-is-there.3:
      say: P hamamda=bathroom+in | S duş=shower | V var=exist@existence-with(var) ?
      also: S V P
      not: hamamda > hamam / hamamı @location-case(LOCATIVE) / hamamdə @vowel-harmony
    what-is-there.4:
      say: P soyuducuda=fridge+in | S süd=milk | V yoxdur=none+exist:yox@absence-with(yoxdur) .
      also: S (P V)
      not: yoxdur > deyil / var deyil / varmır @absence-with(yoxdur)
    what-is-there.5:
      say: P [ mənim=my ] otağımda=room+my+in | S siçan=mouse | V var=exist@existence-with(var) !
      also: S V P
    story.1:
      say: S Mianın=mia+GENITIVE mənzili=apartment+POSSESSIVE | C qəşəngdir=nice+be , | L2 amma=but | P2 orada=there | S2 stul=chair | V2 yoxdur=none+exist:yox .
      clauses: 2=main
    story.2:
      say: S bu_gün=today | C onun=her ad_günüdür=birthday+be | L2 və=and | S2 o=she , | C2 təkdir=alone+be .
      clauses: 2=main
    story.3:
      say: T axşam=evening | S o=she , | O bir=INDEFINITE səs=noise | V eşidir=hear .
    story.4:
      say: P qapıda=door+at | S adamlar=people:adamlar | V var=exist !
    story.5:
      say: S bunlar=this+PLURAL>they | C onun=her qonşularıdır=neighbor+PLURAL+be .
    story.6:
      say: S Tom=tom | O tort=cake | V gətirir=bring , | S2 hərə=everyone:hərə də=also>and | O2 bir=one stul=chair | V2 gətirir=bring .
      clauses: 2=main
    story.7:
      say: T indi=now | S mənzil=apartment | C doludur=full+be , | S2 Mia=mia da=also>and | C2 xoşbəxtdir=happy+be .
      clauses: 2=main
  questions:
    - Qapıda kim var? | Mianın qonşuları. | Mianın valideynləri. | Mianın böyük qardaşı.
    - Hər kəs nə gətirir? | Stul. | Fincan. | Kitab.

food:
  title: Yemək
  patterns:
    liking-things:
      name: Nəyi xoşladığını demək
      shape:
        - S O+ı xoşlayır
        - S E+ın xoşuna gəlir
      notes: like-with(xoşlamaq) liked-thing-is-subject(xoşuna_gəlmək)
    wanting-and-ordering:
      name: İstəmək və sifariş vermək
      shape: S O istəyir
      notes: want-with(istəmək) request-with(zəhmət_olmasa)
      forms: istəyirəm → istəyərdim
  sentences:
    liking-things.1:
      say: S [ mən=i ] | O şokoladı=chocolate+ACCUSATIVE | V xoşlayıram=like@like-with(xoşlamaq) .
      also: O S V
      not: mən şokoladı > mənə şokoladı @like-with(xoşlamaq) / mən şokolada / mən şokoladda @verb-takes-case(xoşlamaq,ACCUSATIVE)
    liking-things.2:
      say: S [ sən=you ] | O pendiri=cheese+ACCUSATIVE | V xoşlayırsan=like@like-with(xoşlamaq) ?
      also: O (S V)
    liking-things.3:
      say: S [ mənim=my ] qızım=daughter+my | O tərəvəzi=vegetable+ACCUSATIVE | V xoşlamır=like+not@like-with(xoşlamaq) .
      also: O S V
      not: xoşlamır > xoşlayır deyil @negative-in-verb / xoşlamıram / xoşlamırıq @verb-agrees
    liking-things.4:
      say: S bu=this restoran=restaurant | E [ bizim=we+GENITIVE ] | V xoşumuza_gəlir=like:xoşuna_gəlmək@liked-thing-is-subject(xoşuna_gəlmək) .
      also:
        - E S V
        - E V S
      not: restoran > restoranı / restorana / restoranın @liked-thing-is-subject(xoşuna_gəlmək)
    liking-things.5:
      say: S uşaqlar=child+PLURAL | O dondurmanı=ice-cream+ACCUSATIVE | M [ çox=much ] | V sevirlər=love@like-with(sevmək) .
      also:
        - O S M V
        - S M V O
    wanting-and-ordering.1:
      say: S [ mən=i ] | O sendviç=sandwich | V istəyirəm=want@want-with(istəmək) .
      not: istəyirəm > istəyir / istəyirsən / istəmək @verb-agrees
    wanting-and-ordering.2:
      say: S [ siz=you:siz+POLITE ] | O şəkər=sugar | V istəyirsiniz=want@want-with(istəmək) ?
      also: O V S
      not: istəyirsiniz > istəyirsən / istəyir @verb-agrees / istəyirsınız @vowel-harmony
    wanting-and-ordering.3:
      say: S [ o=she ] , | O düyü=rice | V istəmir=want+not@negative-in-verb .
      not: istəmir > istəyir deyil / yox istəyir @negative-in-verb / istəmirəm @verb-agrees
    wanting-and-ordering.4:
      say: X zəhmət_olmasa=please , | S [ mən=i ] | O [ bir=one ] salat=salad | V istəyərdim=want+POLITE@soften-with(istəyərdim) .
      also: S O V , X / S , X , O V
    wanting-and-ordering.5:
      say: X zəhmət_olmasa=please , | S [ biz=we ] | O şirə=juice | V istəyərdik=want+POLITE@soften-with(istəyərdik) .
      also: S O V , X / S , X , O V
    story.1:
      say: S Sara=sara | C acdır=hungry+be | L2 və=and | O2 şorba=soup | V2 istəyir=want .
      clauses: 2=main
    story.2:
      say: S Ömər=omar | O yemək=food | V bişirir=cook , | L2 amma=but | S2 onun=his şorbası=soup+POSSESSIVE | C2 çox=very duzludur=salty+be .
      clauses: 2=main
    story.3:
      say: S şorbam=soup+my | V xoşuna_gəlir=like:xoşuna_gəlmək+you ?
    story.4:
      say: S kasa=bowl | V xoşuma_gəlir=like:xoşuna_gəlmək+i .
    story.5:
      say: S Ömər=omar | O şorbanı=soup+ACCUSATIVE | V dadır=taste-verb | L2 və=and | R2 restorana=restaurant+DATIVE | V2 zəng_edir=call .
      clauses: 2=main
    story.6:
      say: X zəhmət_olmasa=please , | O bir=one pizza=pizza | V istəyərdik=want+we .
    story.7:
      say: S ofisiant=waiter | O onların=their ünvanını=address+ACCUSATIVE | T artıq=already | V bilir=know .
  questions:
    - Saranın xoşuna nə gəlir? | Kasa. | Şorba. | Çörək.
    - Ömər nə sifariş edir? | Pizza. | Salat. | Düyü.

shopping:
  title: Alış-veriş
  patterns:
    what-kind:
      name: Əlaməti bildirmək
      shape: S O V
      notes: adjective-before-noun specific-object-marked
      forms:
        - köynək → ağ köynək
        - donu → qırmızı donu
    counting-and-amounts:
      name: Say və miqdar
      shape: S üç O V
      notes: singular-after-number word-before-noun(üç)
      forms:
        - pomidorlar → üç pomidor
        - su → iki şüşə su
  sentences:
    what-kind.1:
      say: S [ mən=i ] | O ağ=white@adjective-before-noun köynək=shirt | V istəyirəm=want .
      not: ağ köynək > köynək ağ @adjective-before-noun / ağdır köynək / ağı köynək @word-never-changes(ağ)
    what-kind.2:
      say: E Ninaya=nina+DATIVE | S yeni=new@adjective-before-noun ayaqqabı=shoe | C lazımdır=need .
      also:
        - S E C
        - S C E
      not: yeni ayaqqabı > ayaqqabı yeni @adjective-before-noun / yenilər ayaqqabı / yenidir ayaqqabı @word-never-changes(yeni)
    what-kind.3:
      say: E sizdə=you:siz+LOCATIVE | S böyük=big@adjective-before-noun qutu=box | V var=exist>have ?
      also: S (E V)
    what-kind.4:
      say: S qırmızı=red@adjective-before-noun don=dress | E [ onun=she+GENITIVE ] | V xoşuna_gəlir=like:xoşuna_gəlmək .
      also: E S V
      not: qırmızı don > don qırmızı @adjective-before-noun / qırmızıdır don @word-never-changes(qırmızı) / qırmızı dona @liked-thing-is-subject(xoşuna_gəlmək)
    what-kind.5:
      say: S [ bu=this>that ] , | C yaxşı=good@adjective-before-noun qiymətdir=price+be .
      also: C S
    counting-and-amounts.1:
      say: S Tom=tom | O üç=three pomidor=tomato@singular-after-number | V alır=buy .
      not: üç pomidor > üç pomidorlar @singular-after-number / pomidor üç @word-before-noun(üç) / üçlər pomidor @word-never-changes(üç)
    counting-and-amounts.2:
      say: E [ bizə=we+DATIVE ] | S altı=six yumurta=egg@singular-after-number | C lazımdır=need .
      also: S (E C)
      not: altı yumurta > altı yumurtalar @singular-after-number / yumurta altı @word-before-noun(altı) / altılar yumurta @word-never-changes(altı)
    counting-and-amounts.3:
      say: S [ mən=i ] | O iki=two şüşə=bottle@singular-after-number su=water | V istəyərdim=want+POLITE .
    counting-and-amounts.4:
      say: P bu=this küçədə=street+on | S çoxlu=many mağaza=store@singular-after-number | V var=exist .
      also:
        - S V P
        - S P V
    counting-and-amounts.5:
      say: E [ mənim=i+GENITIVE ] | S bir_az=a-little@word-before-noun(bir_az) pulum=money+POSSESSIVE | V var=exist>have .
      also: mənim pulum bir az var.
      not: pulum > pullarım @singular-after-number / pul / pulu @possessive-ending
    story.1:
      say: S Leo=leo | O yeni=new palto=coat | V istəyir=want .
    story.2:
      say: S o=he və=and Mia=mia | P bahalı=expensive:bahalı bir=INDEFINITE mağazadadırlar=store+in+be .
    story.3:
      say: S Leo=leo | O beş=five qara=black və=and dörd=four göy=blue paltonu=coat+ACCUSATIVE | V geyinib_yoxlayır=try-on .
    story.4:
      say: S bu=this paltolar=coat+PLURAL | E onun=he+GENITIVE | V xoşuna_gəlmir=like:xoşuna_gəlmək+not .
    story.5:
      say: T sonra=then | P stulun=chair+GENITIVE üstündə=on | O qəhvəyi=brown bir=INDEFINITE palto=coat | V görür=see+he .
    story.6:
      say: S mən=i | O bu=this gözəl=beautiful paltonu=coat+ACCUSATIVE | V istəyirəm=want !
    story.7:
      say: X Leo=leo , | S o=that | C sənin=your köhnə=old paltondur=coat+your+be .
  questions:
    - Leo neçə qara paltonu geyinib yoxlayır? | Beş. | Dörd. | İki.
    - Hansı palto Leonun xoşuna gəlir? | Öz köhnə paltosu. | Göy palto. | Mianın paltosu.

getting-to-know-you:
  title: Tanışlıq
  patterns:
    asking-what-who:
      name: «Nə» və «kim» sualları
      shape:
        - S nə V ?
        - S kimdir ?
      notes: question-word-in-place question-word-before-verb
      forms:
        - nə → nədir
        - kim → kimdir, kimin
    asking-where-when:
      name: «Harada» və «nə vaxt» sualları
      shape:
        - S harada V ?
        - S nə vaxt V ?
      notes: question-word-before-verb
      forms: harada → haradadır
  sentences:
    asking-what-who.1:
      say: S [ sən=you ] | O nə=what | V oxuyursan=study ?
      also: O V S
      not: oxuyursan > oxuyursanmı @word-not-needed(-mı) / oxuyur / oxuyuram @verb-agrees
    asking-what-who.2:
      say: S [ sizin=your:sizin ] adınız=name+POSSESSIVE | C nədir=what+be@question-word-in-place ?
      also: C S
      not: adınız nədir > adınız nədirmi @word-not-needed(-mi) / adınız kimdir @word-for-this-sense(nə,kim) / adım nədir @possessive-ending
    asking-what-who.3:
      say: S o=that hündür=tall qadın=woman | C kimdir=who+be@question-word-in-place ?
      also: C S
    asking-what-who.4:
      say: S bu=this söz=word | O nə=what | V deməkdir=mean ?
      also: O V S
    asking-what-who.5:
      say: E kimin=who+GENITIVE@owner-case(GENITIVE) | S sualı=question+POSSESSIVE | V var=exist>have ?
      not: kimin sualı > kim sualı / kimi sualı @owner-case(GENITIVE) / kimin sual @possessive-ending
    asking-where-when.1:
      say: S [ sən=you ] | P harada=where | V yaşayırsan=live ?
      also:
        - P V S
        - P S V
      not: harada > haraya / haradan / haranı @location-case(LOCATIVE)
    asking-where-when.2:
      say: S qonaqlıq=party | T nə_vaxt=when | V başlayır=start ?
      also: T (S V)
      not: başlayır > başlayırmı @word-not-needed(-mı) / başlayırsan / başlamaq @verb-agrees
    asking-where-when.3:
      say: S tualet=restroom | P haradadır=where+be@question-word-in-place ?
      also: P S
      not: haradadır > haradadırmı @word-not-needed(-mı) / haradadir @vowel-harmony / haradayam @word-agrees-with(haradadır,tualet)
    asking-where-when.4:
      say: S kitabxana=library | T nə_vaxt=when | V bağlanır=close:bağlanmaq ?
      also: T (S V)
    asking-where-when.5:
      say: S [ bizim=our ] qonaqlarımız=guest+PLURAL+our | P haradadır=where+be@question-word-in-place ?
      also: P S
    story.1:
      say: S Leo=leo | P qatarda=train+in | M bir=INDEFINITE qadınla=woman+with | V söhbət_edir=talk .
    story.2:
      say: S siz=you:siz+POLITE | P harada=where | V işləyirsiniz=work ?
    story.3:
      say: P köhnə=old körpünün=bridge+GENITIVE yaxınlığında=near , | Pb ofisdə=office+in | V işləyirəm=work+i .
    story.4:
      say: S kiçik_bacım=younger-sister+my da=also | P orada=there | V işləyir=work , | S2 müdiri=boss+her də=also>and | C2 çox=very sərtdir=strict+be !
      clauses: 2=main
    story.5:
      say: S bacınızın=younger-sister+your+GENITIVE adı=name+POSSESSIVE | C nədir=what+be ?
    story.6:
      say: S onun=her adı=name+POSSESSIVE | C Miadır=mia+be .
    story.7:
      say: S onun=her çox=very sərt=strict müdiri=boss+POSSESSIVE | C mənəm=i+be .
  questions:
    - Ofis haradadır? | Körpünün yaxınlığında. | Kitabxananın yaxınlığında. | Otelin yaxınlığında.
    - Qatardakı qadın kimdir? | Mianın müdiri. | Mianın həkimi. | Mianın qonşusu.

in-town:
  title: Şəhərdə
  patterns:
    going-and-coming:
      name: Bir yerə getmək, bir yerdən gəlmək
      shape: S P+dan P+a V
      notes: destination-case(DATIVE) source-case(ABLATIVE)
      forms:
        - bazar → bazara, bazardan
        - ofis → ofisə, ofisdən
    giving-instructions:
      name: Göstəriş vermək
      shape:
        - O V
        - O V+ın
      notes: command-form polite-ending(-ın) negative-command-with(-ma)
      forms:
        - açmaq → aç, açın
        - unutmaq → unutma, unutmayın
  sentences:
    going-and-coming.1:
      say: S Tom=tom | P bazara=market+to@destination-case(DATIVE) | V gedir=go .
      also: P S V / S V P
      not: bazara > bazar / bazarın @destination-case(DATIVE) / bazarə @vowel-harmony
    going-and-coming.2:
      say: S bu=this qatar=train | P Parisdən=paris+from@source-case(ABLATIVE) | V gəlir=come .
      also: P S V
      not: Parisdən > Paris / Parisi @source-case(ABLATIVE) / Parisdan @vowel-harmony
    going-and-coming.3:
      say: S bu=this avtobus=bus | P hava_limanına=airport+to@destination-case(DATIVE) | V gedir=go ?
      also: P (S V) / S V P
    going-and-coming.4:
      say: S [ biz=we ] | T şənbə=saturday günləri=day+PLURAL | P çimərliyə=beach+to@destination-case(DATIVE) | V gedirik=go .
      also: (S T P) V / (S T) V P
      not: çimərliyə > çimərlik / çimərliyin @destination-case(DATIVE) / çimərlikə @form-of-word(çimərlik,çimərliyə)
    going-and-coming.5:
      say: S [ mən=i ] | P vağzaldan=station+from@source-case(ABLATIVE) | Pb ofisə=office+to@destination-case(DATIVE) | V piyada_gedirəm=walk .
      also:
        - (S P Pb) V
        - S P V Pb
    giving-instructions.1:
      say: X zəhmət_olmasa=please , | O qapını=door+ACCUSATIVE | V açın=open+IMPERATIVE+POLITE@command-form .
      also: O V , X / O , X , V / X , V O / V O , X
      not: açın > açmaq @command-form / aç @form-matches-listener / açin @vowel-harmony
    giving-instructions.2:
      say: P tində=corner+at | Pb sağa=right-direction | V dönün=turn+IMPERATIVE+POLITE@command-form .
      also:
        - P V Pb
        - Pb P V / Pb V P
      not: dönün > dönmək @command-form / dön @form-matches-listener / dönın @vowel-harmony
    giving-instructions.3:
      say: O xəritəyə=map+DATIVE@verb-takes-case(baxmaq,DATIVE) | V bax=look+IMPERATIVE@command-form .
      also: V O
      not: xəritəyə bax > xəritəni bax / xəritə bax @verb-takes-case(baxmaq,DATIVE) / xəritəyə baxmaq @command-form
    giving-instructions.4:
      say: O biletini=ticket+your+ACCUSATIVE | V unutma=forget+not+IMPERATIVE@negative-command-with(-ma) !
      also: V O
      not: unutma > unut deyil / yox unut @negative-command-with(-ma) / unutmə @vowel-harmony
    giving-instructions.5:
      say: X zəhmət_olmasa=please , | P burada=here | V gözləyin=wait+IMPERATIVE+PLURAL@command-form .
      also:
        - P V , X / P , X , V
        - X , V P / V P , X
    story.1:
      say: S Mia=mia | M Tomun=tom+GENITIVE iti=dog+POSSESSIVE ilə=with | P parka=park+to | V gedir=go .
    story.2:
      say: S o=she , | O evin=home+GENITIVE yolunu=way-route+ACCUSATIVE | V unudur=forget | L2 və=and | R2 Toma=tom+DATIVE | V2 zəng_edir=call .
      clauses: 2=main
    story.3:
      say: V narahat_olma=worry+not+IMPERATIVE , | O2 itin=dog+GENITIVE | V2 arxasınca_get=follow+IMPERATIVE .
      clauses: 2=main
    story.4:
      say: S it=dog | P parkdan=park+from | Pb bazara=market+to | V qaçır=run .
    story.5:
      say: P orada=there | S it=dog | V oturur=sit | L2 və=and | O2 böyük=big bir=INDEFINITE sümüyə=bone+DATIVE | V2 baxır=look .
      clauses: 2=main
    story.6:
      say: S Mia=mia | T on=ten dəqiqə=minute | V gözləyir=wait , | T2 sonra=then | O2 sümüyü=bone+ACCUSATIVE | V2 alır=buy .
      clauses: 2=main
    story.7:
      say: T indi=now | S it=dog | O evin=home+GENITIVE yolunu=way-route+ACCUSATIVE | V xatırlayır=remember !
  questions:
    - İt hara qaçır? | Bazara. | Vağzala. | Çimərliyə.
    - Mia nə alır? | Sümük. | Xəritə. | Bilet.

free-time:
  title: Asudə vaxt
  patterns:
    being-able:
      name: Bacarığı bildirmək
      shape: S V+a bilir
      notes: ability-with(-a_bilmək) one-verb-changes
      forms:
        - üzmək → üzə bilirəm
        - oxumaq → oxuya bilmir
    how-often:
      name: Nə qədər tez-tez
      shape: S T O V
      notes: frequency-before-verb present-for-habit
  sentences:
    being-able.1:
      say: S [ mən=i ] | V üzə=swim bilirəm=can:bilmək@ability-with(-ə_bilmək) .
      not: üzə bilirəm > üzürəm bilirəm @one-verb-changes / bilirəm üzə @word-before-word(üzə,bilirəm) / üzə bilir @verb-agrees
    being-able.2:
      say: S Ömər=omar | O gitara=guitar | V çala=play-music bilir=can:bilmək@ability-with(-a_bilmək) .
      not: çala bilir > çalır bilir @one-verb-changes / çalə bilir @vowel-harmony / çala bilirəm @verb-agrees
    being-able.3:
      say: S [ sən=you ] | V rəqs_edə=dance bilirsən=can:bilmək@ability-with(-ə_bilmək) ?
      also: V S
    being-able.4:
      say: S [ mənim=my ] atam=father+my | V mahnı_oxuya=sing bilmir=can:bilmək+not@negative-in-verb .
      not: bilmir > bilir deyil / yox bilir @negative-in-verb / bilmirəm @verb-agrees
    being-able.5:
      say: S [ biz=we ] | T sabah=tomorrow | V gələ=come bilərik=can:bilmək@ability-with(-ə_bilmək) .
      also: T S V
    how-often.1:
      say: S Leo=leo | T tez-tez=often | V səyahət_edir=travel .
      also: T S V
      not: səyahət_edir > səyahət_edirəm / səyahət_edirik @verb-agrees / səyahət_etmək @present-for-habit
    how-often.2:
      say: S [ mən=i ] | T hər=every@word-before-noun(hər) gün=day | O [ kitab=book ] | V oxuyuram=read .
      also: T S O V
      not: hər gün > gün hər @word-before-noun(hər) / hər günlər @singular-after-number / hər günə @fixed-expression(hər_gün)
    how-often.3:
      say: S [ biz=we ] | T bəzən=sometimes | O köhnə=old filmlərə=movie+PLURAL+DATIVE@verb-takes-case(baxmaq,DATIVE) | V baxırıq=watch .
      also: (S T O) V
    how-often.4:
      say: S [ o=she ] , | P maşında=car+in | T həmişə=always@frequency-before-verb | O musiqiyə=music+DATIVE | V qulaq_asır=listen .
      also: (S-, P T) O V / S , (P T O) V
    how-often.5:
      say: S [ onlar=they ] | T həftədə=week+in>week+every@time-case(LOCATIVE) bir=one>once dəfə=time-occasion>once | O tennis=tennis | V oynayırlar=play .
      also: T S O V / S O V T
      not: həftədə bir dəfə > həftə bir dəfə / həftəni bir dəfə @time-case(LOCATIVE) / həftədə bir dəfələr @singular-after-number
    story.1:
      say: S Nina=nina | T tez-tez=often | P çaya=river+to | V gedir=go , | L2 amma=but | V2 üzə=swim bilmir=can:bilmək+not+she .
      clauses: 2=main
    story.2:
      say: S cənab_Silva=mr-silva | T hər=every səhər=morning | P orada=there | V üzür=swim .
    story.3:
      say: R mənə=i+DATIVE | V öyrədə=teach bilərsiniz=can:bilmək+you:siz ?
    story.4:
      say: X bəli=yes , | L amma=but | E mənə=i+DATIVE də=also | S kömək=help-noun | C lazımdır=need , | O2 şəkil=photo | V2 göndərə=send bilmirəm=can:bilmək+not+i .
      clauses: 2=main
    story.5:
      say: S onlar=they | T hər=every şənbə=saturday | M birlikdə=together | V məşq_edirlər=practice-verb .
    story.6:
      say: T indi=now | S Nina=nina | V üzə=swim bilir=can:bilmək .
    story.7:
      say: S cənab_Silva=mr-silva | L isə=whereas>and | T hər=every gün=day | O pişiyinin=cat+his+GENITIVE iyirmi=twenty şəklini=photo+ACCUSATIVE | V göndərir=send !
  questions:
    - Nina və cənab Silva nə vaxt birlikdə məşq edirlər? | Hər şənbə. | Hər səhər. | Hər bazar günü.
    - Cənab Silvanın şəkillərində nə var? | Onun pişiyi. | Onun bağı. | Çay.
