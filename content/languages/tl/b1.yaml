people-and-things:
  title: Mga tao at bagay
  patterns:
    one-who-does:
      name: Paglalarawan ayon sa ginagawa
      shape:
        - O+ng V …
        - S na V …
      notes: relative-with(-ng) relative-with(na) actor-voice
      forms:
        - mekaniko → mekanikong nag-aayos
        - bus → bus na pumupunta
    thing-acted-on:
      name: Paglalarawan ayon sa ginawa rito
      shape:
        - S+ng V E
        - S na V E
      notes: relative-with(na) object-voice agent-with(ni)
      forms:
        - bumili → ang pasalubong na binili mo
        - magpadala → ang dokumentong ipinadala mo
  sentences:
    one-who-does.1:
      say: V may=have:may kilala=know-person | S akong=i+LINKER | O mekanikong=mechanic+RELATIVE@relative-with(-ng) | V2 nag-aayos=repair:mag-ayos+ACTOR_VOICE@actor-voice | O2 ng=OBJECT [ mga=PLURAL ] lumang=old+LINKER motorsiklo=motorcycle .
      clauses: 2=in-O
      also: may kilala akong mekanikong nag-aayos ng lumang mga motorsiklo.
      not: mekanikong nag-aayos > mekanikong inaayos @actor-voice / mekanikong sino nag-aayos @word-not-needed(sino) / mekanikong siya nag-aayos @word-not-needed(siya)
    one-who-does.2:
      say: C arkitekto=architect | S ang=SUBJECT babaeng=woman+RELATIVE@relative-with(-ng) | V2 nakatira=live:nakatira | P2 sa_itaas=upstairs .
      clauses: 2=in-S
      also: S V2 P2 , C
      not: babaeng nakatira > babae nakatira @relative-with(-ng) / babaeng sino nakatira @word-not-needed(sino) / babaeng nakatira siya @word-not-needed(siya)
    one-who-does.3:
      say: C ito=this | X [ ba=QUESTION ] | S ang=SUBJECT lantsang=ferry+RELATIVE@relative-with(-ng) | V2 pumupunta=go | P2 sa=to isla=island ?
      clauses: 2=in-S
    one-who-does.4:
      say: V kailangan=need | E namin=we:namin | O ng=OBJECT [ mga=PLURAL ] boluntaryong=volunteer+RELATIVE@relative-with(-ng) | M2 matatas=fluently | V2 magsalita=speak | O2 ng=OBJECT dalawang=two+LINKER wika=language .
      clauses: 2=in-O
    one-who-does.5:
      say: V may=have:may | O tuta=puppy | S ang=SUBJECT [ mga=PLURAL ] kapitbahay=neighbor ko=my | L2 na=RELATIVE@relative-with(na) | V2 tumatahol=bark | T2 [ buong=whole+LINKER>all ] magdamag=overnight>night .
      clauses: 2=in-O
      also:
        - V O L2 (V2 T2) S / V O S L2 T2 V2 / S , V O L2 V2 T2
        - may tumatahol buong magdamag na tuta ang mga kapitbahay ko.
        - may tumatahol na tuta buong magdamag ang mga kapitbahay ko.
      not: na tumatahol > alin tumatahol / ng tumatahol @relative-with(na) / na tinatahol @actor-voice
    thing-acted-on.1:
      say: C masarap=delicious | S ang=SUBJECT pie=pie | L2 na=RELATIVE@relative-with(na) | V2 niluto=cook:lutuin+OBJECT_VOICE>bake@object-voice | E2 ni=ERGATIVE Tom=tom .
      clauses: 2=in-S
      also:
        - masarap ang niluto ni Tom na pie.
        - masarap ang niluto na pie ni Tom.
        - S L2 V2 E2 , C
      not: niluto ni Tom > nagluto si Tom / nagluto ni Tom @object-voice / niluto si Tom @agent-with(ni)
    thing-acted-on.2:
      say: X hindi=not | E ko=i | Xb [ po=POLITE ] | V mabuksan=can+open | S ang=SUBJECT dokumentong=document+RELATIVE@relative-with(-ng) | V2 ipinadala=send+OBJECT_VOICE@object-voice | E2 ninyo=you:ninyo .
      clauses: 2=in-S
      also: X E V S V2 (Xb E2)
      not: ipinadala ninyo > nagpadala kayo / nagpadala ninyo @object-voice / ipinadala kayo @word-for-this-sense(ninyo,kayo)
    thing-acted-on.3:
      say: V suot=wear:suot | E ni=ERGATIVE Sara=sara | S ang=SUBJECT kuwintas=necklace | L2 na=RELATIVE@relative-with(na) | V2 ibinigay=give+OBJECT_VOICE@object-voice | R2 [ sa=to kanya=she ] | E2 ni=ERGATIVE Omar=omar .
      clauses: 2=in-S
      also:
        - V E S L2 V2 E2 R2
        - suot ni Sara ang ibinigay sa kanya ni Omar na kuwintas.
        - suot ni Sara ang ibinigay ni Omar sa kanya na kuwintas.
        - suot ni Sara ang ibinigay na kuwintas ni Omar sa kanya.
        - kuwintas na ibinigay sa kanya ni Omar ang suot ni Sara.
        - kuwintas na ibinigay ni Omar sa kanya ang suot ni Sara.
        - suot ni Sara ang ibinigay ni Omar na kuwintas sa kanya.
    thing-acted-on.4:
      say: C talagang=really+LINKER>very maaasahan=reliable | X [ po=POLITE ] | S ang=SUBJECT accountant=accountant | L2 na=RELATIVE@relative-with(na) | V2 kinuha=hire+OBJECT_VOICE@object-voice | E2 natin=we:natin .
      clauses: 2=in-S
      also:
        - talagang maaasahan po ang kinuha natin na accountant.
        - S L2 V2 E2 , C X
        - talagang maaasahan po ang kinuha na accountant natin.
        - talagang maaasahan na accountant po ang kinuha natin.
    thing-acted-on.5:
      say: C nasaan=where:nasaan | S ang=SUBJECT [ mga=PLURAL ] pasalubong=souvenir | L2 na=RELATIVE@relative-with(na) | V2 binili=buy:bilhin+OBJECT_VOICE@object-voice | E2 mo=you ?
      clauses: 2=in-S
      also:
        - nasaan ang mga binili mo na pasalubong?
        - nasaan ang binili mo na mga pasalubong?
        - S L2 V2 E2 , C
        - nasaan ang mga binili na pasalubong mo?
      not: binili mo > bumili ka / bumili mo @object-voice / binili ka @word-for-this-sense(mo,ka)
    story.1:
      say: X hindi=not | V mahanap=can+find | E ni=ERGATIVE Mia=mia | S ang=SUBJECT guwantes=glove | L2 na=RELATIVE | V2 ginantsilyo=knit:gantsilyuhin | E2 niya=she | T2 noong=on:noong+PAST nakaraang=last-previous+LINKER taglamig=winter .
      clauses: 2=in-S
    story.2:
      say: V tinanong=ask:tanungin | E niya=she | S si=SUBJECT Ginoong_Silva=mr-silva , ang=DEFINITE kapitbahay=neighbor | L2 na=RELATIVE | V2 nakakapansin=notice:makapansin | O2 sa=OBJECT lahat=everything .
      clauses: 2=in-S
    story.3:
      say: V may=have:may kilala=know-person | S akong=i+LINKER | O kawatang=thief:kawatan+RELATIVE | V2 nagnanakaw=steal | O2 ng=OBJECT malalambot=soft+PLURAL at=and maiinit=warm+PLURAL na=LINKER bagay=thing .
      clauses: 2=in-O
    story.4:
      say: P sa=in silong=basement niya=his , | V may=exist | O@existing-thing-after-verb tatlong=three+LINKER munting=tiny+LINKER kuting=kitten | L2 na=RELATIVE | V2 natutulog=sleep | P2 sa=on guwantes=glove .
      clauses: 2=in-O
    story.5:
      say: V pinatawad=forgive | E ni=ERGATIVE Mia=mia | S ang=SUBJECT nanay=mother nila=their | L2 at=and | V2 dinalhan=bring:dalhan | X2 pa=also:pa | S2 ito=it>she | O2 ng=OBJECT bandana=scarf .
      clauses: 2=main
  questions:
    - Nasaan ang guwantes? | Nasa silong. | Nasa hardin. | Nasa ilalim ng kama.
    - Ano ang dinala ni Mia sa inang pusa? | Bandana. | Gatas. | Unan.

arrangements:
  title: Mga usapan
  patterns:
    real-condition:
      name: Pagsasabi ng mangyayari kapag natupad ang kondisyon
      shape:
        - kung V S , V S
        - V S kapag V S
      notes: condition-with(kung) condition-with(kapag)
      forms:
        - kung uulan
        - kapag umulan
    exception-or-requirement:
      name: Pagbanggit ng tanging eksepsiyon o kondisyon
      shape:
        - V S maliban kung …
        - V S basta …
      notes: unless-with(maliban_kung) as-long-as-with(basta)
  sentences:
    real-condition.1:
      say: L2 kung=if@condition-with(kung) | V2 uulan=rain-verb+FUTURE | T2 bukas=tomorrow , | V kakanselahin=cancel+FUTURE | E natin=we:natin | S ang=SUBJECT piknik=picnic .
      also:
        - V E S L2 V2 T2 / T2 , L2 V2 , V E S
        - V E S T2 L2 V2 / L2 V2 , V E (S T2) / L2 T2 V2 , V E S
      not: kakanselahin natin > kinansela natin @tense-matches-time / kakanselahin tayo @word-for-this-sense(natin,tayo) / kakanselahin namin @inclusive-we(natin,namin)
    real-condition.2:
      say: L2 kung=if@condition-with(kung) | V2 magpaparehistro=register+FUTURE | X2 [ po=POLITE ] | S2 [ kayo=you:kayo ] | T2 ngayon=today , | V makakakuha=get+FUTURE | S kayo=you:kayo | O ng=OBJECT diskuwento=discount .
      also: V X2 S O L2 (V2 S2 T2 / T2 S2 V2) / V S O L2 V2 X2 S2 T2 / L2 V2 S2 T2 , V X2 S O / L2 T2 X2 S2 V2 , V S O
    real-condition.3:
      say: V tawagan=call:tawagan+IMPERATIVE | X [ po=POLITE ] | E [ ninyo=you:ninyo ] | S ako=i | T agad=immediately | L2 kapag=if:kapag@condition-with(kapag) | V2 lumala=become+bad:lumala | S2 ang=SUBJECT sakit=pain .
      also:
        - V (X E) (S T) L2 V2 S2 / L2 V2 S2 , V (X E) (S T) / L2 V2 X S2 , V E (S T)
        - T X E S V L2 V2 S2 / L2 V2 S2 , T X E S V / V E (S T) L2 V2 X S2
      not: kapag lumala > kailan lumala @word-for-this-sense(kapag,kailan) / lumala kapag @linker-first / noong lumala @condition-with(kapag)
    real-condition.4:
      say: L2 kung=if@condition-with(kung) | V2 makakakuha=get+FUTURE | O2 ng=OBJECT visa=visa | S2 si=SUBJECT Leo=leo , | V lilipad=fly+FUTURE | S siya=he | P papuntang=to:papunta+LINKER India=india .
      also:
        - L2 V2 S2 O2 , V S P / V (S2 P) L2 V2 S O2 / V S P L2 V2 (O2 S2)
        - L2 V2 S O2 , V (S2 P)
      not: kung makakakuha > makakakuha kung @linker-first / kong makakakuha @word-for-this-sense(kung,kong) / kung makukuha @actor-voice
    real-condition.5:
      say: V puwede=can:puwede | X [ ba=QUESTION ] | S [ akong=i+LINKER ] | Vb makakuha=get | O ng=OBJECT refund=refund | L2 kung=if@condition-with(kung) | X2 hindi=not | V2 magkasya=fit | S2 ang=SUBJECT sandalyas=sandal ?
      also: L2 X2 V2 S2 , V X S Vb O
    exception-or-requirement.1:
      say: X hindi=not | S kita=i+you:kita@contraction(ko,ikaw) | V tatawagan=call:tawagan+FUTURE | L2 maliban=unless:maliban@unless-with(maliban_kung) kung=if | C2 apurahan=urgent .
      also: L2 C2 , X S V
      not: maliban kung > kung maliban @word-before-word(maliban,kung) / maliban ng / maliban kay @unless-with(maliban_kung)
    exception-or-requirement.2:
      say: V puwede=may-allowed | E mong=you+LINKER | Vb hiramin=borrow | S ang=SUBJECT van=van ko=my | L2 basta=as-long-as@as-long-as-with(basta) | M2 maingat=carefully | S2 kang=you+LINKER | V2 magmamaneho=drive .
      also:
        - L2 M2 S2 V2 , V E Vb S
        - V E Vb S L2 V2 S2 M2 / L2 V2 S2 M2 , V E Vb S
    exception-or-requirement.3:
      say: X hindi=not | S tayo=we:tayo | V makakakuha=get+FUTURE | O ng=OBJECT mesa=table | L2 maliban=unless:maliban@unless-with(maliban_kung) kung=if | V2 may=have:may | O2 reserbasyon=reservation | S2 [ tayo=we:tayo ] .
      also: L2 V2 O2 S2 , X S V O
      not: maliban kung may > kung maliban may @word-before-word(maliban,kung) / maliban ng may @unless-with(maliban_kung) / maliban kung hindi may @word-not-needed(hindi)
    exception-or-requirement.4:
      say: C ayos=fine-acceptable | X [ lang=only ] | S [ ang=SUBJECT ] kahit=even>any anong=any:ano+LINKER hostel=hostel | L2 basta=as-long-as@as-long-as-with(basta) | C2 malinis=clean .
      also: L2 C2 , C X S / S , C X L2 C2 / S , L2 C2 , C X
      not: basta malinis > malinis basta @linker-first / basta ng malinis @word-not-needed(ng) / basta si malinis @word-not-needed(si)
    exception-or-requirement.5:
      say: V tutugtog=play-music+FUTURE | P sa_labas=outdoors | S ang=SUBJECT orkestra=orchestra | L2 maliban=unless:maliban@unless-with(maliban_kung) kung=if | V2 may=exist | O2@existing-thing-after-verb bagyo=storm .
      also: (V S P / P V S) L2 V2 O2 / L2 V2 O2 , (V (S P) / P V S)
    story.1:
      say: L2 kung=if | V2 magbabantay=babysit:magbantay | S2 ka=you | O2 ng=OBJECT bata=child>babysit | T2 sa=on Sabado=saturday , | V ipagluluto=cook:ipagluto+APPLICATIVE | S kita=i+you:kita | O ng=OBJECT hapunan=dinner .
    story.2:
      say: V nag-atubili=hesitate | S si=SUBJECT Nina=nina | L2 dahil=because | V2 naaalala=remember | X2 pa=still:pa | E2 niya=she | S2 ang=SUBJECT sopas=soup na=LINKER repolyo=cabbage nito=his:nito na=LINKER napakasama=horrible ng=of lasa=flavor .
    story.3:
      say: X hindi=not | S kami=we:kami>i ni=of:ni>and Sara=sara | V makakadalo=can+attend>miss-event | P sa=at konsiyerto=concert ng=of jazz=jazz | L2 maliban=unless:maliban kung=if | V2 tutulong=help | S2 ka=you .
    story.4:
      say: V pupunta=go+FUTURE>come | S ako=i | L2 basta=as-long-as | V2 mangako=promise | S2 kang=you+LINKER | X3 hindi=not | S3 ka=you | V3 magluluto=cook+FUTURE !
      clauses: 3=O2
    story.5:
      say: T pagsapit=arrive:sumapit>on ng=of Sabado=saturday , | V umorder=order | O ng=OBJECT pizza=pizza | S si=SUBJECT Omar=omar , | L2 at=and | M2 taos-pusong=warmly+LINKER | V2 nagpasalamat=thank | R2 kay=to:kay Nina=nina | S2 ang=SUBJECT anak=daughter:anak niya=his .
      clauses: 2=main
  questions:
    - Saan gustong pumunta nina Omar at Sara? | Sa konsiyerto. | Sa kasal. | Sa restawran.
    - Ano ang kailangang ipangako ni Omar? | Hindi siya magluluto. | Hindi siya mahuhuli. | Hindi siya kakanta.

what-happened:
  title: Ang nangyari
  patterns:
    background-and-event:
      name: Pagsasabi ng nagaganap nang may mangyari
      shape:
        - V S nang V S
        - habang V S , V S
      notes: background-and-event(nagpaplantsa,tumunog) when-with(nang) accompanying-with(habang)
    before-after-doing:
      name: Pagsasabi kung aling kilos ang nauna o sumunod
      shape:
        - V S bago S V
        - pagkatapos V , V S
      notes: before-with(bago) after-with(pagkatapos) verb-form-after(pagkatapos,INFINITIVE)
  sentences:
    background-and-event.1:
      say: V nagpaplantsa=iron-verb+IMPERFECTIVE@background-and-event(nagpaplantsa,tumunog) | S ako=i | O ng=OBJECT polo=shirt | L2 nang=when-link:nang@when-with(nang) | V2 tumunog=ring-verb | S2 ang=SUBJECT telepono=phone .
      also: L2 V2 S2 , V S O
      not: nang tumunog > kailan tumunog @word-for-this-sense(nang,kailan) / tumunog nang @linker-first / sa tumunog @when-with(nang)
    background-and-event.2:
      say: V nasaktan=hurt-injure | S ang=SUBJECT pulso=wrist ni=of:ni Nina=nina | L2 habang=while@accompanying-with(habang) | V2 naglalaro=play+IMPERFECTIVE | S2 [ siya=she ] | O2 ng=OBJECT tenis=tennis .
      also:
        - L2 V2 S2 O2 , V S
        - L2 S2 V2 O2 , V S / V S L2 S2 V2 O2
      not: habang naglalaro > habang maglaro / habang laro @verb-form-after(habang,IMPERFECTIVE) / naglalaro habang @linker-first
    background-and-event.3:
      say: V tumatawid=cross+IMPERFECTIVE@background-and-event(tumatawid,huminto) | S kami=we:kami | P sa=on tulay=bridge | L2 nang=when-link:nang | V2 huminto=stop | S2 ang=SUBJECT makina=engine .
      also: L2 V2 S2 , V S P
    background-and-event.4:
      say: L2 habang=while@accompanying-with(habang) | V2 natutulog=sleep+IMPERFECTIVE | S2 ang=SUBJECT lahat=everyone , | V pumasok=enter | P sa=into:sa bahay=house | S ang=SUBJECT [ isang=INDEFINITE ] magnanakaw=burglar .
      also:
        - L2 V2 S2 , V S P / V (S P) L2 V2 S2
        - habang natutulog ang lahat, isang magnanakaw ang pumasok sa bahay.
        - isang magnanakaw ang pumasok sa bahay habang natutulog ang lahat.
      not: habang natutulog > habang matulog / habang pagtulog @verb-form-after(habang,IMPERFECTIVE) / natutulog habang @linker-first
    background-and-event.5:
      say: C ano=what | X [ po=POLITE ] | S ang=SUBJECT ginagawa=do+IMPERFECTIVE@background-and-event(ginagawa,marinig) | E ninyo=you:ninyo | L2 nang=when-link:nang | V2 marinig=hear | E2 [ ninyo=you:ninyo ] | S2 ang=SUBJECT pagsabog=explosion ?
      also:
        - L2 V2 E2 S2 , C X S E / L2 V2 X E2 S2 , C S E
        - L2 V2 E2 X S2 , C S E
    before-after-doing.1:
      say: V maghugas=wash+IMPERATIVE | S [ ka=you ] | O ng=OBJECT kamay=hand | L2 bago=before@before-with(bago) | E2 [ mo=you ] | V2 hawakan=touch | S2 ang=SUBJECT sugat=wound .
      also:
        - L2 E2 V2 S2 , V S O
        - maghugas ka ng kamay mo bago hawakan ang sugat.
        - bago hawakan ang sugat, maghugas ka ng kamay mo.
      not: mo hawakan > mo hinawakan / mo hawak @verb-form-after(bago,INFINITIVE) / ka hawakan @word-for-this-sense(mo,ka)
    before-after-doing.2:
      say: L2 pagkatapos=after@after-with(pagkatapos) | V2 ilabas=take-out>unpack | S2 ang=SUBJECT laman=inside:laman ng=of maleta=suitcase [ niya=her ] , | V umidlip=nap:umidlip | T sandali=moment>short | S si=SUBJECT Mia=mia .
      also:
        - L2 V2 S2 , V S T / V (S T) L2 V2 S2
        - pagkatapos niya ilabas ang laman ng maleta, umidlip sandali si Mia.
        - pagkatapos ilabas niya ang laman ng maleta, umidlip sandali si Mia.
        - umidlip sandali si Mia pagkatapos niya ilabas ang laman ng maleta.
    before-after-doing.3:
      say: T lagi=always | E kong=i+LINKER | V@verb-after-clitics tinitingnan=check | S ang=SUBJECT taya_ng_panahon=forecast | L2 bago=before@before-with(bago) | S2 [ ako=i ] | V2 mangisda=fish-verb .
      also:
        - L2 S2 V2 , T E V S
        - V E T S L2 S2 V2 / L2 S2 V2 , V E T S
      not: bago ako mangisda > bago ako pangingisda @verb-form-after(bago,INFINITIVE) / ako mangisda bago @linker-first / bago ko mangisda @word-for-this-sense(ako,ko)
    before-after-doing.4:
      say: L2 pagkatapos=after@after-with(pagkatapos) | V2 matunaw=melt | S2 ang=SUBJECT mantikilya=butter , | V idagdag=add+IMPERATIVE | E [ mo=you ] | S ang=SUBJECT ibang=other+LINKER sangkap=ingredient .
      also: V E S L2 V2 S2
      not: matunaw > matutunaw / natutunaw / pagtunaw @verb-form-after(pagkatapos,INFINITIVE)
    before-after-doing.5:
      say: V pinag-usapan=discuss | X [ muna=first-adv ] | E nila=they | S ang=SUBJECT kasunduan=agreement | L2 bago=before@before-with(bago) | S2 [ ito=it ] | V2 pirmahan=sign .
      also:
        - V (X E) S L2 (S2 V2) / L2 (S2 V2) , V (X E) S / L2 V2 S , V (X E) S2
        - pinag-usapan muna ang kasunduan bago nila ito pirmahan.
    story.1:
      say: V naghihintay=wait | S si=SUBJECT Leo=leo | P sa=at paliparan=airport | M kasama=with si=DEFINITE Mia=mia | L2 nang=when-link:nang | V2 mapansin=notice | E2 niyang=he+LINKER | O2 may=exist problema=problem .
    story.2:
      say: L2 bago=before | V2 umalis=leave | P2 ng=from:ng bahay=home , | V inilagay=put | E ko=i | S ang=SUBJECT pasaporte=passport ko=my | P sa=in ligtas=safe na=LINKER lugar=place , | L3 pero=but | P3 saan=where ?
      clauses: 3=main
    story.3:
      say: L2 pagkatapos=after | V2 halughugin=search-through | S2 ang=SUBJECT lahat=all ng=of bagahe=luggage ni=of:ni Leo=leo , | V bumuntong-hininga=sigh | S si=SUBJECT Mia=mia | L3 at=and | V3 umupo=sit-down .
      clauses: 3=main
    story.4:
      say: V tumatawag=call | O ng=OBJECT taksi=taxi | S si=SUBJECT Leo=leo | L2 nang=when-link:nang | M2 biglang=suddenly+LINKER | V2 humagikgik=giggle | S2 si=SUBJECT Mia=mia>she .
    story.5:
      say: C ano=what | S iyang=that:iyan+LINKER hawak=hold:hawak | E mo=you | P sa=in kabilang=other:kabila+LINKER kamay=hand ?
  questions:
    - Nasaan ang pasaporte? | Nasa kamay ni Leo. | Nasa bagahe ni Leo. | Nasa bahay ni Leo.
    - Ano ang ginagawa ni Leo nang humagikgik si Mia? | Tumatawag ng taksi. | Bumibili ng tiket. | Nagbubukas ng maleta.

goals:
  title: Mga layunin
  patterns:
    own-purpose:
      name: Pagsasabi kung para saan ang ginagawa mo
      shape: V S para V O
      notes: purpose-with(para) verb-form-after(para,INFINITIVE)
    purpose-for-others:
      name: Paggawa ng isang bagay para sa iba
      shape:
        - V S para V S
        - V S para hindi S V
      notes: purpose-for-other-with(para) ability-with(maka-) verb-form-after(para,INFINITIVE)
      forms:
        - matulog → makatulog
        - isalin → maisalin
  sentences:
    own-purpose.1:
      say: V nag-iipon=save-money | S si=SUBJECT Tom=tom | O [ ng=OBJECT pera=money ] | L2 para=so-that@purpose-with(para) | V2 makapagbukas=can+open:magbukas | O2 ng=OBJECT restawran=restaurant .
      also:
        - V O S L2 V2 O2 / L2 V2 O2 , V (S O)
        - L2 V2 (S O2) , V O
      not: para makapagbukas > para nagbukas / para nagbubukas @verb-form-after(para,INFINITIVE) / para kay makapagbukas @word-not-needed(kay)
    own-purpose.2:
      say: V nagyoyoga=do+yoga:magyoga | S ako=i | L2 para=so-that@purpose-with(para) | V2 mabawasan=reduce | S2 ang=SUBJECT stress=stress .
      also: L2 V2 S2 , V S
      not: para mabawasan > para nabawasan / para pagbawas @verb-form-after(para,INFINITIVE) / para sa mabawasan @word-not-needed(sa)
    own-purpose.3:
      say: V nag-aaral=study | M nang=ADVERBIAL mabuti=hard-adv | S si=SUBJECT Nina=nina | L2 para=so-that@purpose-with(para) | V2 makakuha=get | O2 ng=OBJECT scholarship=scholarship .
      also:
        - V S M L2 V2 O2 / L2 V2 O2 , V (S M)
        - nag-aaral mabuti si Nina para makakuha ng scholarship.
        - para makakuha ng scholarship, nag-aaral mabuti si Nina.
    own-purpose.4:
      say: V umakyat=climb | S kami=we:kami | P sa=on burol=hill | L2 para=so-that@purpose-with(para) | V2 panoorin=watch:panoorin | S2 ang=SUBJECT pagsikat_ng_araw=sunrise .
      also: L2 V2 S2 , V S P
      not: para panoorin > para pinanood / para pinapanood @verb-form-after(para,INFINITIVE) / para sa panoorin @word-not-needed(sa)
    own-purpose.5:
      say: V pindutin=press+IMPERATIVE | X [ po=POLITE ] | E [ ninyo=you:ninyo ] | S ang=SUBJECT berdeng=green+LINKER buton=button | L2 para=so-that@purpose-with(para) | V2 kumpirmahin=confirm | S2 ang=SUBJECT bayad=payment .
      also:
        - V E X S L2 V2 S2 / L2 V2 S2 , V (X E) S
        - L2 X V2 S2 , V E S
    purpose-for-others.1:
      say: V magsalita=speak+IMPERATIVE | X [ po=POLITE ] | S [ kayo=you:kayo ] | M nang=ADVERBIAL mabagal=slowly | L2 para=so-that@purpose-for-other-with(para) | V2 maisalin=can+translate | E2 ko=i | S2 [ ang=SUBJECT ] lahat=everything .
      also:
        - L2 V2 E2 S2 , V X S M / V S M L2 V2 E2 X S2
        - L2 (X V2-E2) S2 , V S M / V S M L2 X V2 E2 S2
    purpose-for-others.2:
      say: V isinara=close | E ni=ERGATIVE Omar=omar | S ang=SUBJECT [ mga=PLURAL ] kurtina=curtain | L2 para=so-that@purpose-for-other-with(para) | V2 makatulog=can+sleep | S2 si=SUBJECT Sara=sara .
      also: L2 V2 S2 , V E S
      not: makatulog si Sara > natulog si Sara / pagtulog si Sara @verb-form-after(para,INFINITIVE) / makatulog ni Sara @subject-marker(si)
    purpose-for-others.3:
      say: V hahawakan=hold+FUTURE | E ko=i | X [ po=POLITE ] | S ang=SUBJECT hagdan=ladder | L2 para=so-that@purpose-for-other-with(para) | X2 hindi=not | S2 kayo=you:kayo | V2 mahulog=fall .
      also: L2 X2 S2 V2 , V E X S / V E S L2 (X2 X) S2 V2 / L2 (X2 X) S2 V2 , V E S
      not: hindi kayo mahulog > hindi mahulog kayo @clitic-second / wala kayo mahulog @negation-with(hindi) / hindi kayo nahulog @verb-form-after(para,INFINITIVE)
    purpose-for-others.4:
      say: V bumubulong=whisper | S kami=we:kami | L2 para=so-that@purpose-for-other-with(para) | X2 hindi=not | S2 [ kami=we:kami ] | V2 marinig=hear | E2 ng=ERGATIVE mga=PLURAL bata=child .
      also: L2 X2 S2 V2 E2 , V S
      not: hindi kami marinig > hindi marinig kami @clitic-second / hindi kami narinig @verb-form-after(para,INFINITIVE) / wala kami marinig @negation-with(hindi)
    purpose-for-others.5:
      say: V gumuhit=draw | S siya=she | O ng=OBJECT dayagram=diagram | L2 para=so-that@purpose-for-other-with(para) | V2 maintindihan=can+understand | E2 ng=ERGATIVE lahat=everyone .
      also: L2 V2 E2 , V S O
    story.1:
      say: V ibinenta=sell | E ni=ERGATIVE Tom=tom | S ang=SUBJECT van=van niya=his | L2 para=so-that | V2 makabili=can+buy | O2 ng=OBJECT kagamitan=equipment sa=for:sa bago=new niyang=his+LINKER restawran=restaurant .
    story.2:
      say: T sa=on unang=first+LINKER gabi=evening , | V walang=none+exist+LINKER | O@existing-thing-after-verb kuryente=electricity | P sa=in buong=whole+LINKER purok=neighborhood .
    story.3:
      say: V nagdala=bring | O ng=OBJECT mga=PLURAL kandila=candle | S si=SUBJECT Ginoong_Silva=mr-silva | L2 para=so-that | V2 makapagluto=can+cook | S2 si=SUBJECT Tom=tom .
    story.4:
      say: T agad=soon na=LINKER | V nakaakit=attract | O ng=OBJECT maraming=many+LINKER>crowd usisero=curious:usisero | S ang=SUBJECT tanging=only-adj+LINKER maliwanag=bright na=LINKER bintana=window sa=on kalye=street .
    story.5:
      say: T nang=on:nang sumunod=next:sumunod na=LINKER gabi=evening , | C@no-verb-be si=DEFINITE Tom=tom na=CHANGE_OF_STATE mismo=self:mismo | S ang=SUBJECT nagpatay=turn-off:magpatay | O ng=OBJECT mga=PLURAL ilaw=light-lamp .
  questions:
    - Ano ang ibinenta ni Tom? | Ang van niya. | Ang kalan niya. | Ang apartment niya.
    - Ano ang nakaakit sa mga tao sa restawran? | Ang liwanag sa bintana. | Ang amoy ng pagkain. | Ang mababang presyo.

passing-it-on:
  title: Pagpaparating ng sinabi
  patterns:
    reporting-statements:
      name: Pag-uulat ng sinabi ng iba
      shape:
        - sinabi E na C S
        - sabi E , C daw S
      notes: that-clause-with(na) hearsay-with(daw) reported-tense-stays
    question-inside:
      name: Tanong sa loob ng pangungusap
      shape:
        - V E kung nasaan S
        - V E kung C S
      notes: indirect-question-with(kung) content-after-verb
      forms:
        - bakit → kung bakit
        - magkano → kung magkano
  sentences:
    reporting-statements.1:
      say: V sinabi=say | E ni=ERGATIVE Sara=sara | L2 na=that-clause@that-clause-with(na) | C2 pagod_na_pagod=exhausted | S2 siya=she .
      clauses: 2=O
      also: V E , C2 S2 ~L2
      not: ni Sara na > si Sara na @agent-with(ni) / ni Sara ang / ni Sara sa @that-clause-with(na)
    reporting-statements.2:
      say: V sinabi=tell | R sa=to akin=i | E ng=ERGATIVE kasero=landlord | L2 na=that-clause@that-clause-with(na) | C2 kasama=include:kasama | P2 sa=in upa=rent-noun | S2 ang=SUBJECT kuryente=electricity .
      clauses: 2=O
      also:
        - V (R E) L2 C2 (P2 S2)
        - sinabi sa akin ng kasero, kasama na sa upa ang kuryente.
    reporting-statements.3:
      say: V sabi=say:sabi | E ni=ERGATIVE Nina=nina , | C2 allergic=allergic | X2 [ daw=EVIDENTIAL@hearsay-with(daw) ] | S2 siya=she | M2 sa=to mani=peanut .
      clauses: 2=O
      also: C2 X2 S2 M2 , V E
      not: allergic daw siya > daw allergic siya @particle-second(daw) / allergic daw niya @word-for-this-sense(siya,niya) / allergic daw si siya @word-not-needed(si)
    reporting-statements.4:
      say: V sinabi=tell | E mo=you | R [ sa=to akin=i ] | L2 na=that-clause@that-clause-with(na) | X2 hindi=not | C2 maanghang=spicy | S2 ang=SUBJECT sarsa=sauce !
      clauses: 2=O
      also: V E R , X2 C2 S2 ~L2
      not: mo sa akin na > ka sa akin na @word-for-this-sense(mo,ka) / mo sa ako na @form-of-word(ako,akin) / mo sa akin ang @that-clause-with(na)
    reporting-statements.5:
      say: V inianunsiyo=announce | E ng=ERGATIVE airline=airline | L2 na=that-clause | V2 mahuhuli=late:mahuli+FUTURE@reported-tense-stays | S2 ang=SUBJECT flight=flight .
      clauses: 2=O
    question-inside.1:
      say: V alam=know | X [ po=POLITE ] | Xb [ ba=QUESTION ] | E ninyo=you:ninyo | L2 kung=whether@indirect-question-with(kung) | C2 nasaan=where:nasaan | S2 ang=SUBJECT pinakamalapit=most+near-adj na=LINKER botika=pharmacy ?
      clauses: 2=O
      also:
        - V E X Xb L2 C2 S2
        - V (E X-Xb) C2 S2 ~L2
        - alam po ba ninyo kung nasaan ang botika na pinakamalapit?
        - alam ninyo po ba kung nasaan ang botika na pinakamalapit?
    question-inside.2:
      say: V nagtanong=ask | S si=SUBJECT Mia=mia | L2 kung=whether@indirect-question-with(kung) | C2 libre=free-of-charge | X2 [ ba=QUESTION ] | S2 ang=SUBJECT paghahatid=delivery .
      clauses: 2=O
      not: kung libre > kapag libre @word-for-this-sense(kung,kapag) / libre kung @linker-first / sa libre @indirect-question-with(kung)
    question-inside.3:
      say: X hindi=not | E ko=i | V maalala=can+remember | L2 [ kung=whether@indirect-question-with(kung) ] | C2 magkano=how-much | S2 ang=SUBJECT insurance=insurance .
      clauses: 2=O
      not: kung magkano > kapag magkano @word-for-this-sense(kung,kapag) / magkano kung @linker-first / ang magkano @indirect-question-with(kung)
    question-inside.4:
      say: V ipinaliwanag=explain | E ng=ERGATIVE propesor=professor | L2 [ kung=whether@indirect-question-with(kung) ] | M2 bakit=why | V2 nabigo=fail | S2 ang=SUBJECT eksperimento=experiment .
      clauses: 2=O
      not: kung bakit > kung dahil @word-for-this-sense(bakit,dahil) / bakit kung @linker-first / kapag bakit @word-for-this-sense(kung,kapag)
    question-inside.5:
      say: V puwede=can:puwede | X [ po=POLITE ] | Xb [ ba=QUESTION ] | E [ ninyong=you:ninyo+LINKER ] | Vb tingnan=check | L2 kung=whether@indirect-question-with(kung) | V2 dumating=arrive | X2 [ na=already ] | S2 ang=SUBJECT pakete=package ko=my ?
      clauses: 2=O
      also: V Xb E Vb L2 V2 X2 X S2
    story.1:
      say: V sinabi=tell | E ni=ERGATIVE Leo=leo | R kay=to:kay Tom=tom | L2 na=that-clause | V2 darating=come+FUTURE | T2 mamayang_gabi=tonight | S2 ang=SUBJECT isang=INDEFINITE sikat=famous na=LINKER kritiko=critic ng=of pagkain=food .
      clauses: 2=O
    story.2:
      say: X hindi=not | V alam=know | E ni=ERGATIVE Tom=tom | L2 kung=whether | C2 sino=who | S2 ang=SUBJECT kritiko=critic , | L3 kaya=so | V3 nakakuha=get | O3 ng=OBJECT libreng=free-of-charge+LINKER panghimagas=dessert | S3 ang=SUBJECT bawat=every bisita=guest .
      clauses: 2=O 3=main
    story.3:
      say: T pagsapit=arrive:sumapit>at ng=of hatinggabi=midnight , | V tumawag=call | S si=SUBJECT Leo=leo | L2 at=and | V2 nagtanong=ask | L3 kung=whether | V3 naging=become>go | C3 maayos=well:maayos | S3 ang=SUBJECT gabi=evening .
      clauses: 2=main 3=O2
    story.4:
      say: C tuwang-tuwa=delighted | S ang=SUBJECT lahat=everyone , | L2 pero=but | C2 sino=who>which sa=among:sa mga=PLURAL bisita=guest | S2 ang=SUBJECT kritiko=critic ?
      clauses: 2=main
    story.5:
      say: X pasensiya_na=sorry , | V napagpalit=confuse-mix-up | E ko=i | S ang=SUBJECT mga=PLURAL petsa=date , | L2 at=and | T2 bukas=tomorrow | X2 pa=yet | V2 darating=come+FUTURE | S2 ang=SUBJECT kritiko=critic .
      clauses: 2=main
  questions:
    - Ano ang ibinigay ni Tom sa bawat bisita? | Panghimagas. | Kape. | Diskuwento.
    - Bakit humingi ng paumanhin si Leo? | Nagkamali siya sa araw. | Nakalimutan niyang magbayad. | Nagising niya si Tom.

at-work:
  title: Sa trabaho
  patterns:
    asking-someone-to:
      name: Pakikiusap o pag-uutos sa iba
      shape:
        - V E S na V O
        - V E S na huwag V
      notes: ask-someone-with(na) form-needed(INFINITIVE) negative-command-with(huwag)
    how-long-since:
      name: Pagsasabi kung gaano na katagal at mula kailan
      shape:
        - T na S+ng V
        - V S mula pa noong T
      notes: duration-with(na) since-with(mula) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: V pinakiusapan=ask-request | E ni=ERGATIVE Ginang_Novak=ms-novak | S si=SUBJECT Mia=mia | L2 na=LINKER@ask-someone-with(na) | V2 maghanda=prepare | O2 ng=OBJECT presentasyon=presentation .
      clauses: 2=O
      also: V S E L2 V2 O2
      not: na maghanda > sa maghanda / ang maghanda @ask-someone-with(na) / na paghahanda @form-needed(INFINITIVE)
    asking-someone-to.2:
      say: V sinabihan=tell-instruct | S ako=i | E ng=ERGATIVE boss=boss [ ko=my ] | L2 na=LINKER@ask-someone-with(na) | V2 i-update=update | S2 ang=SUBJECT website=website .
      clauses: 2=O
      also: sinabihan ako ng boss na i-update ko ang website.
    asking-someone-to.3:
      say: V gusto=want | X [ po=POLITE ] | Xb [ ba=QUESTION ] | E ninyong=you:ninyo+LINKER@ask-someone-with(-ng) | V2 dumalo=attend | S2 ako=i | P2 sa=at pulong=meeting ?
      clauses: 2=O
      not: dumalo ako > dumalo ko @word-for-this-sense(ako,ko) / pagdalo ako @form-needed(INFINITIVE) / dumalo akin @word-for-this-sense(ako,akin)
    asking-someone-to.4:
      say: V sinabihan=tell-instruct | E ni=ERGATIVE Omar=omar | S ang=SUBJECT mga=PLURAL estudyante=student [ niya=his ] | L2 na=LINKER@ask-someone-with(na) | X2 huwag=not:huwag@negative-command-with(huwag) | V2 sumabad=interrupt | R2 [ sa=to kanya=he ] .
      clauses: 2=O
      not: huwag sumabad > wala sumabad @negative-command-with(huwag) / sumabad huwag @negation-before-verb / huwag pagsabad @form-needed(INFINITIVE)
    asking-someone-to.5:
      say: V pakisabihan=please+tell-instruct>please+ask-request | X [ po=POLITE ] | S sila=they | L2 na=LINKER@ask-someone-with(na) | V2 ihatid=deliver | S2 ang=SUBJECT [ mga=PLURAL ] paninda=goods | T2 sa=on Lunes=monday .
      clauses: 2=O
      also: V X S L2 (T2 V2) S2
    how-long-since.1:
      say: T anim=six na=LINKER taon=year | X nang=already+LINKER@duration-with(na) | V nagtatrabaho=work+IMPERFECTIVE@present-for-continuing | S si=SUBJECT Sara=sara | P sa=at klinikang=clinic+LINKER ito=this .
      also:
        - T X V P S
        - nagtatrabaho si Sara sa klinikang ito nang anim na taon.
        - nagtatrabaho si Sara nang anim na taon sa klinikang ito.
        - P , T X V S
      not: nagtatrabaho > magtrabaho / magtatrabaho / pagtatrabaho @present-for-continuing
    how-long-since.2:
      say: T gaano=how:gaano>how-long | X na=already@duration-with(na) | S kayo=you:kayo+POLITE | Tb katagal=long-time:katagal>how-long | C [ na=LINKER ] mamamahayag=journalist ?
      also: T (X Tb) S C
    how-long-since.3:
      say: V hinihintay=wait:hintayin+IMPERFECTIVE@present-for-continuing | X [ po=POLITE ] | E namin=we:namin | S ang=SUBJECT desisyon=decision ninyo=your:ninyo | T mula=since@since-with(mula) [ pa=yet ] noong=on:noong+PAST Martes=tuesday .
      also:
        - T , V X E S / T X E V S
        - mula noong Martes pa po namin hinihintay ang desisyon ninyo.
        - noong Martes pa po namin hinihintay ang desisyon ninyo.
        - hinihintay po namin ang desisyon ninyo mula noong Martes pa.
        - V X E T S
        - mula pa po noong Martes, hinihintay namin ang desisyon ninyo.
      not: mula pa noong Martes > noong Martes mula pa @word-before-noun(mula) / pa mula noong Martes @particle-second(pa) / galing pa ang Martes @since-with(mula)
    how-long-since.4:
      say: V wala=none>unemployed | X [ na=already ] | S siyang=he+LINKER | O trabaho=job>unemployed | L2 mula=since@since-with(mula) nang=when-link:nang | V2 magsara=close:magsara | S2 ang=SUBJECT pabrika=factory .
      also: L2 V2 S2 , V X S O
      not: mula nang magsara > nang mula magsara @word-before-word(mula,nang) / mula kapag magsara @word-for-this-sense(nang,kapag) / mula nang pagsasara @form-needed(INFINITIVE)
    how-long-since.5:
      say: T tatlong=three+LINKER oras=hour | E ko=i | X nang=already+LINKER@duration-with(na) | V@verb-after-clitics sinusuri=analyze+IMPERFECTIVE@present-for-continuing | S ang=SUBJECT mga=PLURAL resultang=result+LINKER ito=this .
      also:
        - sinusuri ko ang mga resultang ito nang tatlong oras.
        - sinusuri ko nang tatlong oras ang mga resultang ito.
    story.1:
      say: V pinakiusapan=ask-request | E ni=ERGATIVE Ginang_Novak=ms-novak | S si=SUBJECT Mia=mia | L2 na=LINKER | V2 magdisenyo=design-verb | O2 ng=OBJECT logo=logo | R2 para=for:para sa=to isang=INDEFINITE panaderya=bakery .
      clauses: 2=O
    story.2:
      say: T noong=on:noong+PAST>since Lunes=monday | X pa=yet | Xb po=POLITE | S ako=i | V@verb-after-clitics gumuguhit=draw , | L2 at=and | C2 walang_silbi=useless | S2 ang=SUBJECT bawat=every ideya=idea ko=my !
      clauses: 2=main
    story.3:
      say: V tinanggihan=reject | E ni=ERGATIVE Ginang_Novak=ms-novak | S ang=SUBJECT sampung=ten+LINKER drowing=drawing | L2 pero=but | V2 napatitig=stare:mapatitig | S2 siya=she | P2 sa=at isang=INDEFINITE simpleng=plain+LINKER bilog=circle na=LINKER kulay-kape=brown .
      clauses: 2=main
    story.4:
      say: V gusto=want | E kong=i+LINKER | V2 ipadala=send | E2 mo=you | R2 sa=to panadero=baker | S2 ang=SUBJECT napakagandang=magnificent+LINKER biskuwit=cookie na=LINKER ito=this .
      clauses: 2=O
    story.5:
      say: V tumango=nod | S si=SUBJECT Mia=mia | L2 at=and | M2 palihim=secretly na=LINKER | V2 nagpasalamat=thank | R2 sa=to tasa=cup ng=of kape=coffee | L3 na=RELATIVE | V3 nag-iwan=leave-behind:mag-iwan | O3 ng=OBJECT marka=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Sino ang nangangailangan ng logo? | Isang panadero. | Isang doktor. | Isang barbero.
    - Saan nanggaling ang bilog? | Sa isang tasa ng kape. | Sa isang sirang bolpen. | Sa isang biskuwit na tsokolate.

then-and-now:
  title: Noon at ngayon
  patterns:
    past-habits:
      name: Pagkukuwento ng mga dating gawi
      shape:
        - dati , V S
        - V S dati
      notes: past-habit-with(dati) imperfective-for-ongoing
    start-stop-become:
      name: Pagsisimula, pagtigil at pagbabago
      shape:
        - nagsimula nang V S
        - tumigil S sa pag+V
        - maging C
      notes: start-stop-with(magsimula) verb-takes-preposition(tumigil,sa) become-with(maging)
      forms:
        - umubo → tumigil sa pag-ubo
        - maging → naging, nagiging, magiging
  sentences:
    past-habits.1:
      say: T dati=formerly@past-habit-with(dati) , | V tumutugtog=play-music+IMPERFECTIVE | S ako=i | O ng=OBJECT plawta=flute | Tb araw-araw=every+day .
      also:
        - V S (T O Tb) / T , V S Tb O / T , Tb S V O / Tb S V (O T)
        - T S V (O Tb) / Tb S T V O
      not: tumutugtog ako > pagtugtog ako @imperfective-for-ongoing / tumutugtog ko @word-for-this-sense(ako,ko) / naglalaro ako @word-for-this-sense(tumugtog,maglaro)
    past-habits.2:
      say: T dati=formerly@past-habit-with(dati) , | V nagdidisenyo=design-verb+IMPERFECTIVE | S si=SUBJECT Ginoong_Silva=mr-silva | O ng=OBJECT [ mga=PLURAL ] makina=engine ng=of barko=ship .
      also:
        - V (T S O) / T , V O S
        - dati, nagdidisenyo si Ginoong Silva ng makina ng mga barko.
        - nagdidisenyo dati si Ginoong Silva ng makina ng mga barko.
        - dati, nagdidisenyo ng makina ng mga barko si Ginoong Silva.
        - nagdidisenyo si Ginoong Silva dati ng makina ng mga barko.
        - nagdidisenyo si Ginoong Silva ng makina ng mga barko dati.
    past-habits.3:
      say: V lumalangoy=swim+IMPERFECTIVE | S tayo=we:tayo | T dati=formerly@past-habit-with(dati) | P malapit=near:malapit sa=to talon=waterfall .
      also: V S P T / T , V S P / P S (T V) / T , P S V / T S V P
      not: lumalangoy tayo > lalangoy tayo @tense-matches-time / lumalangoy kami @inclusive-we(tayo,kami) / lumalangoy natin @word-for-this-sense(tayo,natin)
    past-habits.4:
      say: V nangongolekta=collect+IMPERFECTIVE | X [ po=POLITE ] | Xb [ ba=QUESTION ] | S kayo=you:kayo | T dati=formerly@past-habit-with(dati) | O ng=OBJECT [ mga=PLURAL ] postcard=postcard ?
      also: V X Xb S O T / T , V X Xb S O / T X Xb , V S O / T X Xb S V O
    past-habits.5:
      say: T dati=formerly@past-habit-with(dati) , | X hindi=not | V nagkakandado=lock:magkandado+IMPERFECTIVE | O ng=OBJECT pinto=door | S ang=SUBJECT [ mga=PLURAL ] magulang=parent ko=my .
      also: X V (T O S) / T , X V S O / X T V (O S)
      not: hindi nagkakandado > hindi magkandado / hindi pagkakandado @imperfective-for-ongoing / wala nagkakandado @negation-with(hindi)
    start-stop-become.1:
      say: V nagsimula=start@start-stop-with(magsimula) | X nang=already+LINKER | Vb pumunta=go | P sa=to gym=gym | S si=SUBJECT Mia=mia .
      also:
        - V X Vb S P
        - V S Vb P ~X
      not: pumunta > pupunta / punta / nagpunta @verb-form-after(magsimula,INFINITIVE)
    start-stop-become.2:
      say: V tumigil=stop-doing@start-stop-with(tumigil) | X [ na=already ] | Xb [ ba=QUESTION ] | O sa=from:sa pag-ubo=cough+VERBAL_NOUN | T sa=at gabi=night | S ang=SUBJECT anak=daughter:anak ninyo=your:ninyo ?
      also:
        - V X Xb (S O) T
        - tumigil na ba ang pag-ubo ng anak ninyo sa gabi?
        - tumigil na ba ang pag-ubo sa gabi ng anak ninyo?
        - tumigil na ba umubo sa gabi ang anak ninyo?
        - tumigil na ba umubo ang anak ninyo sa gabi?
      not: sa pag-ubo > sa umubo / ng umubo / sa uubo @form-needed(VERBAL_NOUN)
    start-stop-become.3:
      say: V gusto=want | E ni=ERGATIVE Nina=nina | Vb [ na=LINKER ] maging=become@become-with(maging) | C mananaliksik=researcher | T pagkatapos=after ng=of gradwasyon=graduation:gradwasyon .
      also: T , V (E Vb-C) / V Vb C E T
      not: maging > naging / magiging / nagiging @verb-form-after(gusto,INFINITIVE)
    start-stop-become.4:
      say: V tumigil=stop-doing@start-stop-with(tumigil) | S ako=i | O sa=from:sa pag-aahit=shave+VERBAL_NOUN | L2 dahil=because | V2 gusto=want | E2 ko=i | O2 ng=OBJECT balbas=beard .
      also: L2 V2 E2 O2 , V S O
    start-stop-become.5:
      say: V nagiging=become+IMPERFECTIVE@become-with(maging) | C [ mas=more ] tuyo=dry | S ang=SUBJECT klima=climate | P sa=in rehiyong=region+LINKER ito=this .
      also:
        - P , V C S
        - mas nagiging tuyo ang klima sa rehiyong ito.
        - V C P S
        - sa rehiyong ito, mas nagiging tuyo ang klima.
    story.1:
      say: T dati=formerly , | V sumasayaw=dance | S si=SUBJECT Ginoong_Silva=mr-silva | M kasama=with ang=DEFINITE asawa=wife niya=his | P sa_tabi=next-to ng=of fountain=fountain .
    story.2:
      say: L2 pagkatapos=after | V2 mamatay=die | S2 ang=SUBJECT asawa=wife>she , | V tumigil=stop-doing | S siya=he | O sa=from:sa pagpunta=go+VERBAL_NOUN | P roon=there | L3 at=and | V3 naging=become | C3 malungkot=lonely .
      clauses: 3=main
    story.3:
      say: T isang=one+LINKER araw=day ng=of Linggo=sunday , | V dinala=take-somewhere | S siya=he | P roon=there | E ni=ERGATIVE Omar=omar | L2 at=and | V2 sinimulan=start:simulan | E2 nitong=he:nito+LINKER | V2b tugtugin=play-music:tugtugin | S2 ang=SUBJECT paboritong=favorite+LINKER kanta=song ng=of asawa=wife niya=his .
      clauses: 2=main
    story.4:
      say: V hinawakan=hold>grab | E ng=ERGATIVE maliit=small na=LINKER anak=daughter:anak ni=of:ni Omar=omar | S ang=SUBJECT mga=PLURAL kamay=hand ni=of:ni Ginoong_Silva=mr-silva , | L2 at=and | V2 sumayaw=dance | S2 sila=they .
      clauses: 2=main
    story.5:
      say: V natatapakan=step-verb:matapakan+IMPERFECTIVE | X din=also | T dati=formerly | E ng=ERGATIVE asawa=wife ko=my | S ang=SUBJECT mga=PLURAL paa=foot ko=my !
  questions:
    - Saan sumasayaw dati si Ginoong Silva at ang asawa niya? | Sa tabi ng fountain. | Sa tulay. | Sa hardin nila.
    - Sino ang kasayaw ni Ginoong Silva ngayon? | Ang anak ni Omar. | Ang asawa ni Omar. | Ang nanay ni Omar.

the-news:
  title: Ang balita
  patterns:
    what-was-done:
      name: Pagsasabi ng ginawa sa isang bagay
      shape:
        - V ng E ang S
        - V ang S
      notes: object-voice agent-with(ng) subject-marker(ang)
      forms:
        - arestuhin → inaresto
        - matuklasan → natuklasan
        - itayo → itatayo
    people-in-general:
      name: Pagsasabi ng karaniwang ginagawa ng mga tao
      shape:
        - V ang mga tao
        - hindi dapat V
      notes: people-in-general-with(ang_mga_tao) present-for-habit left-unsaid
  sentences:
    what-was-done.1:
      say: V nasira=damage-verb@object-voice | E ng=ERGATIVE@agent-with(ng) bagyo=storm | S ang=SUBJECT lumang=old+LINKER tulay=bridge .
      also: V S E
      not: ng bagyo > ang bagyo @agent-with(ng) / ni bagyo @word-for-this-sense(ng,ni) / bagyo ng @word-before-noun(ng)
    what-was-done.2:
      say: V inaresto=arrest@passive-with(inaresto) | S ang=SUBJECT dalawang=two+LINKER lalaki=man | P sa=at hangganan=border | T kahapon=yesterday .
      also:
        - V (S P T) / T , V (S P)
        - dalawang lalaki ang inaresto sa hangganan kahapon.
        - dalawang lalaki ang inaresto kahapon sa hangganan.
        - kahapon, dalawang lalaki ang inaresto sa hangganan.
      not: inaresto > aarestuhin / arestuhin @tense-matches-time / aresto @passive-with(inaresto)
    what-was-done.3:
      say: V muling=again:muli+LINKER>rebuild itatayo=build:itayo+FUTURE>rebuild@passive-with(itatayo) | S ang=SUBJECT aklatan=library | T sa=in susunod=next na=LINKER taon=year .
      also: V T S / T , V S
      not: itatayo ang > itinayo ang @tense-matches-time / itatayo si @word-for-this-sense(ang,si) / magtatayo ang @object-voice
    what-was-done.4:
      say: V natuklasan=discover@passive-with(natuklasan) | P sa=in kuweba=cave | S ang=SUBJECT [ isang=INDEFINITE ] pambihirang=rare+LINKER gagamba=spider .
      also:
        - V S P / P V S
        - isang pambihirang gagamba ang natuklasan sa kuweba.
        - natuklasan sa isang kuweba ang pambihirang gagamba.
        - natuklasan ang pambihirang gagamba sa isang kuweba.
        - sa isang kuweba natuklasan ang pambihirang gagamba.
    what-was-done.5:
      say: X hindi=not | Xb [ po=POLITE ] | S kami=we:kami | V binalaan=warn@passive-with(binalaan) | M [ tungkol=about:tungkol ] sa=to [ mga=PLURAL ] panganib=risk .
    people-in-general.1:
      say: P sa=in India=india , | V nagluluto=cook | S [ ang=SUBJECT mga=PLURAL tao=person>people@people-in-general-with(ang_mga_tao) ] | M gamit=with:gamit ang=DEFINITE maraming=many+LINKER iba't_ibang=different:iba't_iba+LINKER pampalasa=spice .
      also: V S (P M) / V P S M
      not: ang mga tao > ang tao mga @word-before-noun(mga) / sina tao @word-for-this-sense(ang_mga,sina) / mga ang tao @word-before-word(ang,mga)
    people-in-general.2:
      say: V nagsasayang=waste@present-for-habit | S ang=SUBJECT mga=PLURAL tao=person>people@people-in-general-with(ang_mga_tao) | O ng=OBJECT napakaraming=very+much+LINKER>huge+amount pagkain=food .
      also:
        - V O S
        - nagsasayang ang tao ng napakaraming pagkain.
        - nagsasayang ng napakaraming pagkain ang tao.
      not: nagsasayang ang > pagsasayang ang @present-for-habit / nagsasayang si @word-for-this-sense(ang,si) / nagsasayang ni @subject-marker(ang)
    people-in-general.3:
      say: X hindi=not | V dapat=should@people-in-general-with(hindi_dapat) | Vb maniwala=believe | O sa=in bawat=every ulo_ng_balita=headline .
      also: V X Vb O
      notes: left-unsaid
      not: maniwala sa > isa maniwala sa @word-not-needed(isa) / maniwala kay @word-for-this-sense(sa,kay) / paniniwala sa @verb-form-after(dapat,INFINITIVE)
    people-in-general.4:
      say: M paano=how | T karaniwang=normally+LINKER | V@object-voice ipinagdiriwang=celebrate:ipagdiwang | E [ ng=ERGATIVE mga=PLURAL tao=person>people@people-in-general-with(mga_tao) ] | S ang=SUBJECT kasal=wedding | P dito=here ?
      also:
        - M T V (E P) S / P , M T V E S
        - M P T V E S
        - paano karaniwang ipinagdiriwang ang mga kasal dito?
        - paano karaniwang ipinagdiriwang dito ang mga kasal?
        - paano karaniwang ipinagdiriwang ng tao ang mga kasal dito?
    people-in-general.5:
      say: P sa=in [ mga=PLURAL ] nayon=village sa=on baybayin=coast>coastal , | T karaniwang=generally+LINKER | V kumakain=eat | S ang=SUBJECT mga=PLURAL tao=person>people@people-in-general-with(ang_mga_tao) | O ng=OBJECT mas=more maraming=much+LINKER isda=fish .
      also:
        - P , T V O S / T V (S O) P / T V S P O
        - P , T V O / T V O P ~S
    story.1:
      say: T bihirang=rarely+LINKER | V basahin=read:basahin | E ng=ERGATIVE mga=PLURAL tao=person>people | S ang=SUBJECT mga=PLURAL seryosong=serious+LINKER artikulo=article ni=of:ni Leo=leo tungkol=about:tungkol sa=to ekonomiya=economy .
    story.2:
      say: T isang_araw=one-day , | V umakyat=climb | S siya=he | P sa=on puno=tree | L2 para=so-that | V2 sagipin=rescue | S2 ang=SUBJECT isang=INDEFINITE loro=parrot | L3 at=and | X3 hindi=not | X3b na=CHANGE_OF_STATE | S3 siya=he | V3 makababa=can+descend .
      clauses: 3=main
    story.3:
      say: V lumipad=fly | P pauwi=home:pauwi | S ang=SUBJECT loro=parrot , | L2 pero=but | S2@emphasis-first si=SUBJECT Leo=leo ay=TOPIC | V2 sinagip=rescue | E2 ng=ERGATIVE mga=PLURAL bumbero=firefighter .
      clauses: 2=main
    story.4:
      say: T kinaumagahan=next+morning:kinaumagahan , | V inilimbag=print | S ang=SUBJECT litrato=photo niya=his | P sa=in lahat=all>every ng=of diyaryo=newspaper .
    story.5:
      say: T pagkatapos=after ng=of sampung=ten+LINKER taon=year , | C@no-verb-be sikat=famous>celebrity | X na=CHANGE_OF_STATE | S ako=i | Tb sa_wakas=finally !
  questions:
    - Tungkol saan ang mga artikulo ni Leo? | Sa ekonomiya. | Sa maiilap na hayop. | Sa mga sikat na tao.
    - Ano ang nangyari sa loro? | Lumipad ito pauwi. | Hinuli ito ng mga bumbero. | Nanatili ito sa puno.

guessing:
  title: Paghula
  patterns:
    what-may-be:
      name: Pagsasabi ng posibleng totoo
      shape:
        - baka C S
        - baka V S
      notes: possibility-with(baka) particle-first(baka)
    must-or-seems:
      name: Pagsasabi ng siguradong totoo o mukhang totoo
      shape:
        - siguradong C S
        - mukhang C S
      notes: deduction-with(siguradong) seeming-with(mukhang)
  sentences:
    what-may-be.1:
      say: X baka=may@possibility-with(baka) | C nasa=be:nasa+in backpack=backpack mo=your | S ang=SUBJECT [ mga=PLURAL ] susi=key .
      also: S , X C
      not: baka nasa > nasa baka @particle-first(baka) / baka ng nasa @word-not-needed(ng) / bakang nasa @word-never-changes(baka)
    what-may-be.2:
      say: X baka=may@possibility-with(baka) | V may=have:may | O bahagyang=mild+LINKER impeksiyon=infection | Xb [ po=POLITE ] | S kayo=you:kayo .
      also: X Xb V O S / X Xb S V O
    what-may-be.3:
      say: X baka=may@possibility-with(baka) | V magkaroon=exist:magkaroon | O ng=OBJECT bagyo_ng_niyebe=snowstorm | T mamayang_gabi=tonight .
      also: T , X V O / X (T V) O
      not: baka magkaroon > baka nagkaroon @tense-matches-time / magkaroon baka @particle-first(baka) / bakang magkaroon @word-never-changes(baka)
    what-may-be.4:
      say: X huwag=not:huwag+IMPERATIVE | E [ ninyong=you-plural+LINKER ] | V kainin=eat:kainin | S ang=SUBJECT mga=PLURAL kabuteng=mushroom+LINKER iyan=that:iyan , | L2 [ dahil=because ] | X2 baka=may@possibility-with(baka) | C2 nakakalason=poisonous .
      also:
        - L2 X2 C2 , X E V S
        - X E V , L2 X2 C2 S / L2 X2 C2 S , X E V
    what-may-be.5:
      say: X baka=may@possibility-with(baka) | Xb hindi=not | S tayo=we:tayo | V makarating=reach | P sa=at daungan=harbor | T bago=before lumubog_ang_araw=sunset:lumubog_ang_araw .
      also: X Xb S V T P / T , X Xb S V P / X S Xb V P T
      not: baka hindi tayo > hindi baka tayo @word-before-word(baka,hindi) / baka wala tayo @negation-with(hindi) / baka hindi kami @inclusive-we(tayo,kami)
    must-or-seems.1:
      say: X siguradong=must-deduction@deduction-with(siguradong) | M labis=very:labis | E ninyong=you:ninyo+LINKER | V@verb-after-clitics ipinagmamalaki=proud | S ang=SUBJECT anak=daughter:anak ninyo=your:ninyo .
      also: X V E M S
    must-or-seems.2:
      say: V mukhang=seem+LINKER@seeming-with(mukhang) | C kontento=satisfied | S si=SUBJECT Ginang_Novak=ms-novak | M sa=with:sa pag-unlad=progress ko=my .
      also: V C M S
      not: mukhang kontento > kontento mukhang @word-before-word(mukhang,kontento) / mukhang ang kontento @word-not-needed(ang) / tumitingin kontento @word-for-this-sense(mukhang,tumitingin)
    must-or-seems.3:
      say: X siguradong=must-deduction@deduction-with(siguradong) | V may=exist | O@existing-thing-after-verb mali=mistake:mali | P sa=in mga=PLURAL kalkulasyong=calculation+LINKER ito=this .
      also:
        - P , X V O
        - siguradong may mali ang mga kalkulasyong ito.
      not: siguradong may mali > siguradong mali may @word-before-noun(may) / siguradong may ang mali @word-not-needed(ang) / siguradong may ng mali @word-not-needed(ng)
    must-or-seems.4:
      say: V mukhang=seem+LINKER@seeming-with(mukhang) | C makatwiran=reasonable | S ang=SUBJECT [ mga=PLURAL ] presyo=price | P sa=at hotel=hotel na=LINKER ito=this .
      also:
        - P , V C S / S P , V C
        - V C P S
        - mukhang makatwiran ang mga presyo ng hotel na ito.
      not: mukhang makatwiran > makatwiran mukhang @word-before-word(mukhang,makatwiran) / mukhang ng makatwiran @word-not-needed(ng) / tumitingin makatwiran @word-for-this-sense(mukhang,tumitingin)
    must-or-seems.5:
      say: C napakamura=very+cheap | S ng=of pulseras=bracelet na=LINKER ito=this , | L2 kaya=so | X2 siguradong=must-deduction@deduction-with(siguradong) | C2 peke=fake | S2 ito=it .
      clauses: 2=main
      also:
        - C S , L2 X2 C2 ~S2
        - napakamura na pulseras ito, kaya siguradong peke ito.
        - napakamura na pulseras ito, kaya siguradong peke.
    story.1:
      say: V umuwi=come+home:umuwi | S si=SUBJECT Sara=sara | L2 at=and | V2 nakakita=find:makakita | O2 ng=OBJECT kakaibang=strange+LINKER itim=black na=LINKER bagay=object | P2 sa=on mesa=table .
      clauses: 2=main
    story.2:
      say: V naisip=think:maisip | E niyang=she+LINKER | X2 baka=may | C2 bato=rock | S2 ito=it | M2 para=for:para sa=to aralin=lesson ni=of:ni Omar=omar tungkol=about:tungkol sa=to mga=PLURAL bulkan=volcano .
      clauses: 2=O
    story.3:
      say: X siguradong=must-deduction | C isang=one+LINKER milyong=million+LINKER taon=year | Xb na=already | S ito=this !
    story.4:
      say: V mukhang=seem+LINKER | C nahihiya=embarrassed | S si=SUBJECT Omar=omar , | L2 at=and | M2 tahimik=quietly | E2 niya=he | S2 itong=it+LINKER | V2@verb-after-clitics nilagyan=put:lagyan | O2 ng=OBJECT kandila=candle .
      clauses: 2=main
    story.5:
      say: V hinalikan=kiss | S siya=he | E ni=ERGATIVE Sara=sara , | L2 at=and | M2 buong_tapang=bravely | S2 itong=she:ito+LINKER | V2 kumain=eat | O2 ng=OBJECT isang=one+LINKER piraso=piece ng=of cake=cake para=for:para sa=to kaarawan=birthday nito=her:nito .
      clauses: 2=main
  questions:
    - Ano ang akala ni Sara sa bagay na nasa mesa? | Bato. | Sombrero. | Laruan.
    - Ano talaga ang bagay na iyon? | Cake. | Lampara. | Tinapay.

obstacles:
  title: Mga hadlang
  patterns:
    too-or-enough:
      name: Pagsasabing sobra o sapat ang isang bagay
      shape:
        - masyadong C S para sa M
        - sapat S para V
      notes: too-much-with(masyado) enough-with(sapat)
    against-expectation:
      name: Pagsasabing totoo pa rin ang isang bagay
      shape: kahit C S , V pa rin S
      notes: although-with(kahit) still-with(pa_rin)
  sentences:
    too-or-enough.1:
      say: C masyadong=too+LINKER@too-much-with(masyado) makitid=narrow | S ang=SUBJECT kalyeng=street+LINKER ito=this | M para=for:para sa=to bus=bus .
      also: C M S / M , C S
      not: masyadong makitid > makitid masyadong @word-before-word(masyadong,makitid) / din makitid @word-for-this-sense(masyado,din) / masyadong ng makitid @word-not-needed(ng)
    too-or-enough.2:
      say: X hindi=not | C sapat=enough@enough-with(sapat) | S ang=SUBJECT talas=sharp:talas ng=of kutsilyo=knife | L2 para=so-that | V2 hiwain=cut | S2 ang=SUBJECT pinya=pineapple .
      also: L2 V2 S2 , X C S
      not: para hiwain > para hiniwa / para hinihiwa @verb-form-after(para,INFINITIVE) / para sa hiwain @word-not-needed(sa)
    too-or-enough.3:
      say: V wala=not:wala+have | S akong=i+LINKER | O sapat=enough@enough-with(sapat) na=LINKER pasensiya=patience | L2 para=so-that | V2 maglaro=play | O2 ng=OBJECT chess=chess .
      also:
        - wala akong pasensiya na sapat para maglaro ng chess.
        - L2 V2 O2 , V S O
        - V S O V2 O2 ~L2
      not: sapat na pasensiya > sapat pasensiya @word-needed(na) / sapat ang pasensiya / na sapat pasensiya @modifier-linker(na)
    too-or-enough.4:
      say: V masyadong=too+LINKER@too-much-with(masyado) maraming=much+LINKER | O@existing-thing-after-verb plastik=plastic | P sa=in karagatan=ocean .
      also: P , V O
    too-or-enough.5:
      say: C sapat=enough@enough-with(sapat) | X [ na=already ] | Xb [ po=POLITE ] | Xc [ ba=QUESTION ] | S ang=SUBJECT edad=old:edad ng=of anak=son:anak ninyo=your:ninyo | L2 para=so-that | V2 maglakbay=travel | M2 [ nang=ADVERBIAL ] mag-isa=alone ?
      also:
        - L2 V2 M2 , C X Xb Xc S
        - sapat na po ba ang edad ng anak ninyo para mag-isa maglakbay?
    against-expectation.1:
      say: L2 kahit=although@although-with(kahit) | C2 matarik=steep | S2 ang=SUBJECT daan=path , | V nakarating=reach | X [ pa_rin=still ] | S kami=we:kami | P sa=at tuktok=top .
      also: V X S P L2 C2 S2
      not: kahit matarik > matarik kahit @linker-first / kahit ng matarik @word-not-needed(ng) / kundi matarik @although-with(kahit)
    against-expectation.2:
      say: L2 kahit=although@although-with(kahit) | C2 may_talento=talented | S2 [ siya=she ] , | V wala=not:wala+have | S siyang=she+LINKER | O gaanong=much:gaano+LINKER kumpiyansa=confidence .
      also: V S O L2 C2 S2
    against-expectation.3:
      say: V mahal=love:mahal | E ko=i | S ang=SUBJECT propesyon=profession ko=my , | L2 kahit=although@although-with(kahit) | T2 madalas=often | S2 [ itong=it+LINKER ] | C2 nakaka-stress=stressful .
      also:
        - L2 T2 S2 C2 , V E S
        - V E S , L2 C2 T2 / L2 C2 T2 , V E S
      not: kahit madalas > madalas kahit @linker-first / kahit sa madalas @word-not-needed(sa) / kaysa madalas @although-with(kahit)
    against-expectation.4:
      say: L2 kahit=although@although-with(kahit) | T2 madalas=often | S2 [ silang=they+LINKER ] | V2 magtalo=argue , | V iginagalang=respect-verb | X [ pa_rin=still ] | E nila=they | S ang=SUBJECT isa't_isa=each-other .
      also: V X E S L2 T2 S2 V2
      not: iginagalang pa_rin nila > pa_rin iginagalang nila @particle-second(pa_rin) / iginagalang pa_rin sila @word-for-this-sense(nila,sila) / gumagalang pa_rin nila @object-voice
    against-expectation.5:
      say: V nakilala=recognize | E niya=he | S ako=i | L2 kahit=although@although-with(kahit) | V2 nakasuot=wear:nakasuot | S2 [ ako=i ] | O2 ng=OBJECT helmet=helmet .
      also: L2 V2 S2 O2 , V E S
    story.1:
      say: C masyadong=too+LINKER maliit=small | S ang=SUBJECT restawran=restaurant ni=of:ni Tom=tom | M para=for:para sa=to party=party sa=on kaarawan=birthday ni=of:ni Nina=nina .
    story.2:
      say: L2 kahit=although | C2 sapat=enough | M2 para=for:para sa=to lahat=everyone | S2 ang=SUBJECT pagkain=food , | C labindalawa=twelve | X lang=only | S ang=SUBJECT upuan=chair niya=his .
    story.3:
      say: L2 kahit=although | V2 ayaw_na_ayaw=hate:ayaw_na_ayaw | E2 ni=ERGATIVE Ginoong_Silva=mr-silva | O2 ng=OBJECT maingay=loud na=LINKER musika=music , | M bukas-palad=generously | E niyang=he+LINKER | V@verb-after-clitics inialok=offer:ialok | S ang=SUBJECT hardin=garden niya=his .
    story.4:
      say: T pagsapit=arrive:sumapit>at ng=of hatinggabi=midnight , | C@no-verb-be masyado=too nang=already+LINKER pagod=tired | S ang=SUBJECT mga=PLURAL estudyante=student | L2 para=so-that | V2 sumayaw=dance , | L3 at=and | V3 huminto=stop | S3 ang=SUBJECT musika=music .
      clauses: 3=main
    story.5:
      say: C@fragment-alone isang=one+LINKER kanta=song pa=more:pa nga=SOFTENER>please , | L2 at=and | V2 pakilakasan=please+loudly:lakasan | M2 nang=ADVERBIAL kaunti=a-little !
      clauses: 2=main
  questions:
    - Ano ang kulang sa restawran ni Tom? | Mga upuan. | Pagkain. | Mga plato.
    - Sino ang humiling pa ng musika noong hatinggabi? | Si Ginoong Silva. | Si Nina. | Ang mga estudyante.
