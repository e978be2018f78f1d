people-and-things:
  title: Ljudi i stvari
  patterns:
    one-who-does:
      name: Opis po tome što tko radi
      shape: S V O koji V …
      notes: relative-with(koji) relative-after-noun relative-word-form
      forms:
        - mehaničar koji
        - žena koja
        - štene koje
        - volonteri koji
    thing-acted-on:
      name: Opis po tome što se s čim čini
      shape:
        - O koji S V
        - O koju je S V
      notes: relative-word-form object-case(ACCUSATIVE) clitic-second
      forms:
        - dokument koji ste poslali
        - pita koju je ispekao
        - čovjek kojeg smo zaposlili
        - suveniri koje si kupio
  sentences:
    one-who-does.1:
      say: V poznajem=know-person+i | O mehaničara=mechanic | S2 koji=RELATIVE@relative-word-form | V2 popravlja=repair:popravljati | O2 stare=old motocikle=motorcycle .
      clauses: 2=in-O
      not: koji > kojeg / koja @relative-word-form / tko @relative-with(koji)
    one-who-does.2:
      say: S žena=woman | S2 koja=RELATIVE+FEMININE@relative-word-form | V2 živi=live | P2 na_katu=upstairs | C arhitektica=architect:arhitektica | V je=be@clitic-cluster .
      clauses: 2=in-S
      also: S S2 V2 P2 V C / C V S S2 V2 P2
      not: koja > koji / koju @relative-word-form / tko @relative-with(koja)
    one-who-does.3:
      say: V je=be li=QUESTION | S ovo=this | C trajekt=ferry | S2 koji=RELATIVE@relative-with(koji) | V2 ide=go | P2 na=on>to otok=island ?
      clauses: 2=in-C
    one-who-does.4:
      say: V trebamo=need+we | O volontere=volunteer | S2 koji=RELATIVE+PLURAL@relative-word-form | M2 tečno=fluently | V2 govore=speak | O2 dva=two jezika=language .
      clauses: 2=in-O
      also: V O S2 (M2 V2 O2)
    one-who-does.5:
      say: S [ moji=my ] susjedi=neighbor | V imaju=have | O štene=puppy | S2 koje=RELATIVE+NEUTER@relative-word-form | V2 laje=bark | T2 cijelu=whole>all noć=night .
      clauses: 2=in-O
      also: S V O S2 T2 V2
      not: koje > koji / koja @noun-gender(štene,NEUTER) / kojeg @relative-word-form
    thing-acted-on.1:
      say: S pita=pie | O2 koju=RELATIVE+ACCUSATIVE@relative-word-form | V2c je=AUXILIARY | S2 Tom=tom | V2 ispekao=bake | C ukusna=delicious | V je=be@clitic-cluster .
      clauses: 2=in-S
      also: S O2 V2c (S2 V2) (C V) / C V S O2 V2c (S2 V2)
      not: koju > koja / koji / kojoj @relative-word-form
    thing-acted-on.2:
      say: V ne=not mogu=can+i | Vb otvoriti=open | O dokument=document | O2 koji=RELATIVE+ACCUSATIVE@relative-word-form | V2c ste=AUXILIARY+you+POLITE | V2 poslali=send .
      clauses: 2=in-O
      also: O O2 V2c V2 V Vb
      not: koji ste poslali > ste poslali @word-needed(koji) / koji poslali ste @clitic-second / koju ste poslali @relative-word-form
    thing-acted-on.3:
      say: S Sara=sara | V nosi=wear | O ogrlicu=necklace | O2 koju=RELATIVE+ACCUSATIVE@relative-word-form | R2c joj=she+DATIVE | V2c je=AUXILIARY | V2 darovao=give:darovati | S2@new-subject-last Omar=omar .
      clauses: 2=in-O
      also: S V O O2 R2c V2c S2 V2
      not: koju joj je > koju je joj @clitic-cluster / koja joj je / kojoj joj je @relative-word-form
    thing-acted-on.4:
      say: S računovođa=accountant | O2 kojeg=RELATIVE+ACCUSATIVE@animate-object | V2c smo=AUXILIARY+we | V2 zaposlili=hire | X vrlo=very | V je=be | C pouzdan=reliable .
      clauses: 2=in-S
      also:
        - S O2 V2c V2 V X C / X V C S O2 V2c V2
        - S O2 V2c V2 X C V
    thing-acted-on.5:
      say: P gdje=where | V su=be | S suveniri=souvenir | O2 koje=RELATIVE+ACCUSATIVE@relative-word-form | V2c si=AUXILIARY+you | V2 kupio=buy ?
      clauses: 2=in-S
      not: koje > koji / koju / kojima @relative-word-form
    story.1:
      say: S Mia=mia | V ne=not može=can | Vb pronaći=find | O rukavice=glove | O2 koje=RELATIVE | V2c je=AUXILIARY | V2 isplela=knit+she | T2 prošle=last-previous zime=winter .
      clauses: 2=in-O
    story.2:
      say: V pita=ask+she | O gospodina_Silvu=mr-silva , | Ob@aside-after-phrase susjeda=neighbor | S2 koji=RELATIVE | O2 sve=everything | V2 primjećuje=notice:primjećivati .
      clauses: 2=in-Ob
    story.3:
      say: V poznajem=know-person+i | O kradljivicu=thief:kradljivica | S2 koja=RELATIVE | V2 krade=steal | O2 mekane=soft , tople=warm stvari=thing .
      clauses: 2=in-O
    story.4:
      say: P u=in njegovu=his podrumu=basement | Pb na=on rukavicama=glove | V@verb-before-new-subject spavaju=sleep | S@new-subject-last tri=three sićušna=tiny mačića=kitten .
    story.5:
      say: S Mia=mia | V oprašta=forgive:opraštati | R njihovoj=their majci=mother | L2 i=and | V2 donosi=bring:donositi | R2c joj=she+DATIVE | O2 još=more:još i=and>also šal=scarf .
      clauses: 2=main
  questions:
    - Gdje su rukavice? | U podrumu. | U vrtu. | Ispod kreveta.
    - Što Mia donosi mami mački? | Šal. | Malo mlijeka. | Jastuk.

arrangements:
  title: Dogovori
  patterns:
    real-condition:
      name: Što će biti ako…
      shape:
        - ako S V , S će V
        - ako bude V , V ćemo
      notes: condition-with(ako) present-for-future clitic-second
      forms:
        - dobiti → ako dobije
        - padati → ako bude padala
    exception-or-requirement:
      name: Jedina iznimka ili jedini uvjet
      shape:
        - S V osim ako V
        - S V dok god V
      notes: unless-with(osim_ako) as-long-as-with(dok_god)
  sentences:
    real-condition.1:
      say: L2 ako=if@condition-with(ako) | T2 sutra=tomorrow | V2 bude=FUTURE padala=fall:padati>rain-verb | S2 kiša=rain>rain-verb , | V otkazat=cancel | Vc ćemo=FUTURE+we | O piknik=picnic .
      also:
        - L2 (T2 V2 S2) , V Vc O / V Vc O L2 (T2 V2 S2)
        - ako bude sutra padala kiša, otkazat ćemo piknik.
        - ako sutra bude kiša, otkazat ćemo piknik.
        - otkazat ćemo piknik ako sutra bude kiša.
        - otkazat ćemo piknik ako bude sutra padala kiša.
        - ako sutra bude kiša padala, otkazat ćemo piknik.
      not: otkazat ćemo > ćemo otkazat @clitic-second / otkazat @word-needed(ćemo) / otkažemo ćemo @auxiliary-forms-tense(ćemo,FUTURE)
    real-condition.2:
      say: L2 ako=if@condition-with(ako) | V2c se=REFLEXIVE | V2 prijavite=register+you+POLITE@present-for-future | T2 danas=today , | V dobit=get | Vc ćete=FUTURE+you+POLITE | O popust=discount .
      also: L2 V2c T2 V2 , V Vc O / V Vc O L2 V2c (T2 V2)
      not: se prijavite > prijavite se @clitic-second / se prijaviti @verb-form-after(ako,PRESENT) / se prijaviš @form-matches-listener
    real-condition.3:
      say: T odmah=immediately | Oc me=i | V nazovite=call+IMPERATIVE+POLITE | L2 ako=if@condition-with(ako) | S2 bol=pain | V2 postane=become | C2 jača=heavy-intense+COMPARATIVE>bad .
      also: V Oc T L2 S2 V2 C2 / L2 S2 V2 C2 , (T Oc V / V Oc T)
    real-condition.4:
      say: L2 ako=if@condition-with(ako) | S2 Leo=leo | V2 dobije=get@present-for-future | O2 vizu=visa , | V odletjet/odletjeti=fly:odletjeti | Vc će=FUTURE+he | P u=to Indiju=india .
      also:
        - V Vc P L2 S2 V2 O2
        - ako dobije vizu, Leo će odletjeti u Indiju.
        - Leo će odletjeti u Indiju ako dobije vizu.
        - Leo će, ako dobije vizu, odletjeti u Indiju.
      not: dobije > dobiti / dobio @verb-form-after(ako,PRESENT) / dobijem @verb-agrees
    real-condition.5:
      say: V mogu=can+i [ li=QUESTION ] | Vb dobiti=get | O povrat_novca=refund | L2 ako=if@condition-with(ako) | E2c [ mi=i+DATIVE ] | S2 sandale=sandal | V2 ne=not odgovaraju=fit ?
      also: L2 E2c (S2 V2) , V Vb O / V Vb O L2 E2c V2 S2
    exception-or-requirement.1:
      say: Vc neću=not+FUTURE+i | Oc te=you | V zvati=call:zvati | L2 osim_ako=unless@unless-with(osim_ako) | V2 je=be | C2 hitno=urgent .
      also: L2 V2 C2 , Vc Oc V
      not: je hitno > hitno je @clitic-second / hitno @word-needed(je) / biti hitno @verb-agrees
    exception-or-requirement.2:
      say: V možeš=can+you>may-allowed | Vb posuditi=borrow | O moj=my kombi=van | L2 dok_god=as-long-as@as-long-as-with(dok_god) | V2 voziš=drive+you | M2 pažljivo=carefully .
      also:
        - (V Vb O / O V Vb) L2 (V2 M2) / L2 (V2 M2) , V Vb O
        - V O Vb L2 (V2 M2)
      not: voziš > voziti / vozila @verb-form-after(dok_god,PRESENT) / da voziš @word-not-needed(da)
    exception-or-requirement.3:
      say: Vc nećemo=not+FUTURE+we | V dobiti=get | O stol=table | L2 ako=if>unless@unless-with(ako_ne) | V2 nemamo=not+have+we | O2 rezervaciju=reservation .
      also:
        - O Vc V L2 V2 O2 / L2 V2 O2 , (Vc-V O)
        - Vc V O L2 O2 V2 / L2 O2 V2 , Vc V O
      not: nemamo > ne imamo / nismo imamo @contraction(ne,imamo) / nemati @verb-agrees
    exception-or-requirement.4:
      say: S bilo_koji=any hostel=hostel | V je=be | C u_redu=fine-acceptable | L2 dok_god=as-long-as@as-long-as-with(dok_god) | V2 je=be+it | C2 čist=clean .
      also:
        - (S C V / C V S) L2 V2 C2 / L2 V2 C2 , (S (V C) / C V S)
        - bilo koji je hostel u redu dok god je čist.
        - dok god je čist, bilo koji je hostel u redu.
      not: je čist > čist je @clitic-second / čist @word-needed(je) / je čista @adjective-agrees
    exception-or-requirement.5:
      say: S orkestar=orchestra | Vc će=FUTURE | V svirati=play-music | P na_otvorenom=outdoors | L2 osim_ako=unless@unless-with(osim_ako) | V2@verb-before-new-subject bude=be+FUTURE>exist | S2 oluja=storm .
      also: L2 V2 S2 , S Vc V P / S Vc P V L2 V2 S2
    story.1:
      say: L2 ako=if | T2 u=in>on subotu=saturday | V2 pričuvaš_dijete=babysit:pričuvati_dijete+you , | V skuhat=cook:skuhati | Vc ću=FUTURE+i | Rc ti=you+DATIVE | O večeru=dinner .
    story.2:
      say: S Nina=nina | V oklijeva=hesitate | L2 jer=because | V2c se=REFLEXIVE | T2 još=still | V2 sjeća=remember+she | O2 njegove=his užasne=horrible juhe=soup od=of kupusa=cabbage .
    story.3:
      say: S Sara=sara i=and ja=i | V propustit=miss-event | Vc ćemo=FUTURE | O koncert=concert džeza=jazz | L2 ako=if>unless | R2c nam=we+DATIVE | V2 ne=not pomogneš=help+you .
    story.4:
      say: V doći=come | Vc ću=FUTURE+i | L2 samo=only>as-long-as ako=if>as-long-as | V2 obećaš=promise+you | L3 da=that-clause | V3c nećeš=not+FUTURE+you | V3 kuhati=cook !
      clauses: 3=O2
    story.5:
      say: T u=in>on subotu=saturday | S Omar=omar | V naručuje=order:naručivati | O pizzu=pizza , | L2 a=and:a | S2 njegova=his kći=daughter | M2 srdačno=warmly | V2 zahvaljuje=thank:zahvaljivati | R2 Nini=nina .
      clauses: 2=main
  questions:
    - Kamo žele ići Omar i Sara? | Na koncert. | Na vjenčanje. | U restoran.
    - Što Omar mora obećati? | Da neće kuhati. | Da neće kasniti. | Da neće pjevati.

what-happened:
  title: Što se dogodilo
  patterns:
    background-and-event:
      name: Što je trajalo kad se nešto dogodilo
      shape:
        - V sam O kad je S V
        - dok je S V , S je V
      notes: background-and-event(glačao_sam,zazvonio_je) imperfective-for-ongoing perfective-for-whole
      forms:
        - prelaziti → prijeći
        - ulaziti → ući
    before-after-doing:
      name: Jedna radnja prije ili poslije druge
      shape:
        - V O prije nego što V
        - nakon što V , V O
      notes: before-with(prije_nego_što) after-with(nakon_što) clitic-second
  sentences:
    background-and-event.1:
      say: V glačao=iron-verb+IMPERFECTIVE@imperfective-for-ongoing | Vc sam=AUXILIARY+i | O košulju=shirt | L2 kad=when-link | V2c je=AUXILIARY | V2 zazvonio=ring-verb+PERFECTIVE@perfective-for-whole | S2@new-subject-last telefon=phone .
      also:
        - V Vc O L2 V2c S2 V2 / L2 V2c (S2 V2) , V Vc O
        - O Vc V L2 V2c (S2 V2)
      not: glačao sam > glačam @tense-matches-time / glačala sam @form-matches-speaker / sam glačao @clitic-second
    background-and-event.2:
      say: S Nina=nina | Vc je=AUXILIARY | V ozlijedila=hurt-injure+PERFECTIVE | O zapešće=wrist | L2 dok=while | V2c je=AUXILIARY | V2 igrala=play+she+IMPERFECTIVE@imperfective-for-ongoing | O2 tenis=tennis .
      also:
        - S Vc O V L2 V2c V2 O2 / L2 V2c V2 O2 , S Vc V O / L2 V2c S V2 O2 , V Vc O
        - S Vc , L2 V2c V2 O2 , V O / O Vc S V L2 V2c V2 O2
      not: igrala > odigrala @form-needed(IMPERFECTIVE) / igra @tense-matches-time / igrao @verb-agrees-gender
    background-and-event.3:
      say: V prelazili=cross+IMPERFECTIVE@imperfective-for-ongoing | Vc smo=AUXILIARY+we | O most=bridge | L2 kad=when-link | V2c je=AUXILIARY | S2 motor=engine | V2 stao=stop+PERFECTIVE@perfective-for-whole .
      also:
        - V Vc O L2 V2c V2 S2 / L2 V2c (S2 V2) , V Vc O
        - O Vc V L2 V2c (S2 V2)
    background-and-event.4:
      say: L2 dok=while | V2c su=AUXILIARY | S2 svi=everyone | V2 spavali=sleep+IMPERFECTIVE@imperfective-for-ongoing , | S provalnik=burglar | Vc je=AUXILIARY | V ušao=enter+PERFECTIVE | P u=into kuću=house .
      also:
        - L2 V2c S2 V2 , (P Vc V S / V Vc S P) / (S Vc V P / P Vc V S) L2 V2c S2 V2 / S Vc , L2 V2c S2 V2 , V P
        - L2 V2c (S2 V2) , S Vc (P V) / S Vc P V L2 V2c S2 V2
      not: su svi spavali > svi spavali su @clitic-second / su svi spavao @verb-agrees / su svi spavaju @auxiliary-forms-tense(biti,PERFECT)
    background-and-event.5:
      say: O što=what | Vc ste=AUXILIARY+you+POLITE | V radili=do+IMPERFECTIVE@imperfective-for-ongoing | L2 kad=when-link | V2c ste=AUXILIARY+you+POLITE | V2 čuli=hear | O2 eksploziju=explosion ?
      also: L2 V2c V2 O2 , O Vc V
    before-after-doing.1:
      say: V operi=wash+IMPERATIVE | O ruke=hand | L2 prije=before@before-with(prije_nego_što) nego=than [ što=that-clause:što ] | V2 dotakneš=touch+you | O2 ranu=wound .
      also:
        - L2 V2 O2 , V O
        - O V L2 V2 O2
      not: dotakneš > dotaknuti / dotaknuo / dotakni @verb-form-after(prije_nego_što,PRESENT)
    before-after-doing.2:
      say: L2 nakon=after@after-with(nakon_što) što=that-clause:što | V2c je=AUXILIARY | V2 raspakirala=unpack | O2 kovčeg=suitcase , | S Mia=mia | Vc je=AUXILIARY | T kratko=short+ADVERBIAL | V odspavala=sleep:odspavati>nap .
      also: L2 V2c V2 O2 , S Vc V T / S Vc (T V) L2 V2c V2 O2 / L2 V2c S V2 O2 , (T Vc V / V Vc T) / S Vc , L2 V2c V2 O2 , T V
      not: nakon što je > nakon je @word-needed(što) / nakon je što @clitic-second / nakon da je @fixed-expression(nakon_što)
    before-after-doing.3:
      say: T uvijek=always | V provjerim=check+i | O prognozu=forecast | L2 prije=before@before-with(prije_nego_što) nego=than [ što=that-clause:što ] | V2 odem=go:otići+i | V2b pecati=fish-verb .
      also:
        - L2 V2 V2b , T V O / O T V L2 V2 V2b / T L2 V2 V2b V O
        - (T O V / V T O) L2 V2 V2b / L2 V2 V2b , ((O T) V / V T O)
    before-after-doing.4:
      say: L2 nakon=after@after-with(nakon_što) što=that-clause:što | V2c se=REFLEXIVE | S2 maslac=butter | V2 otopi=melt , | V dodaj=add+IMPERATIVE | O ostale=other:ostali sastojke=ingredient .
      also: L2 V2c V2 S2 , V O / V O L2 V2c (S2 V2)
      not: što se maslac otopi > se maslac otopi @word-needed(što) / što maslac otopi se @clitic-second / što se maslac otopiti @verb-agrees
    before-after-doing.5:
      say: V raspravljali=discuss | Vc su=AUXILIARY+they | O o=about ugovoru=agreement | L2 prije=before@before-with(prije_nego_što) nego=than [ što=that-clause:što ] | V2c su=AUXILIARY+they | O2c [ ga=he>it ] | V2 potpisali=sign .
      also: O Vc V L2 V2c O2c V2 / L2 V2c O2c V2 , (V Vc O / O Vc V)
    story.1:
      say: S Leo=leo | Vc je=AUXILIARY | M s=with Mijom=mia | V čekao=wait | P u=in>at zračnoj_luci=airport | L2 kad=when-link | V2c je=AUXILIARY | V2 primijetio=notice+he | O2 problem=problem .
    story.2:
      say: L2 prije=before nego=than što=that-clause:što | V2c sam=AUXILIARY+i | V2 otišao=leave | P2 od=from:od kuće=house>home , | V stavio=put | Vc sam=AUXILIARY+i | O putovnicu=passport | P na=on>in sigurno=safe mjesto=place , | L3 ali=but | P3 kamo=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 nakon=after što=that-clause:što | V2c je=AUXILIARY | V2 pretražila=search-through | O2 svu=all njegovu=his prtljagu=luggage , | S Mia=mia | Vc je=AUXILIARY | V uzdahnula=sigh | L3 i=and | V3 sjela=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | Vc je=AUXILIARY | V zvao=call:zvati | O taksi=taxi | L2 kad=when-link | V2c se=REFLEXIVE | S2 ona=she | M2 odjednom=suddenly | V2 zahihotala=giggle .
    story.5:
      say: O što=what to=that | V držiš=hold+you | P u=in drugoj=other ruci=hand ?
  questions:
    - Gdje je bila putovnica? | U Leovoj ruci. | U Leovoj prtljazi. | U Leovu stanu.
    - Što je Leo radio kad se Mia zahihotala? | Zvao je taksi. | Kupovao je kartu. | Otvarao je kovčeg.

goals:
  title: Ciljevi
  patterns:
    own-purpose:
      name: Radi čega nešto činimo
      shape:
        - S V da bi V O
        - S V kako bi V O
        - S V da V O
      notes: purpose-with(da_bi) auxiliary-forms-tense(bih,CONDITIONAL)
      forms: da bih, da bi, da bismo, da biste
    purpose-for-others:
      name: Činiti nešto radi drugoga
      shape:
        - S V da S V
        - S V kako bi S V
      notes: purpose-for-other-with(da) verb-form-after(kako,CONDITIONAL)
      forms:
        - da ne padnete
        - kako bi mogla spavati
  sentences:
    own-purpose.1:
      say: S Tom=tom | V štedi=save-money | O [ novac=money ] | L2 da=so-that@purpose-with(da_bi) | V2c bi=CONDITIONAL | V2 otvorio=open | O2 restoran=restaurant .
      also:
        - L2 V2c V2 O2 , S V O
        - L2 V2c S V2 O2 , V O
      not: da bi otvorio > da otvorio bi @clitic-second / da bi otvoriti @auxiliary-forms-tense(bi,CONDITIONAL) / za bi otvorio @purpose-with(da_bi)
    own-purpose.2:
      say: V vježbam=practice-verb+i>do | O jogu=yoga | L2 da=so-that@purpose-with(da) | V2 smanjim=reduce+i | O2 stres=stress .
      also: O V L2 V2 O2 / L2 V2 O2 , V O
      not: da smanjim > da smanjiti @verb-form-after(da,PRESENT) / za smanjim @purpose-with(da) / smanjim @word-needed(da)
    own-purpose.3:
      say: S Nina=nina | M marljivo=hard-adv | V uči=study:učiti | L2 kako=so-that:kako@purpose-with(kako_bi) | V2c bi=CONDITIONAL | V2 dobila=get | O2 stipendiju=scholarship .
      also:
        - S V M L2 V2c V2 O2 / L2 V2c V2 O2 , S (M V)
        - L2 V2c S V2 O2 , (M V)
      not: bi dobila > dobila @word-needed(bi) / bih dobila @verb-agrees / bi dobio @verb-agrees-gender
    own-purpose.4:
      say: V popeli=climb | Vc smo=AUXILIARY+we se=REFLEXIVE | P na=on brdo=hill | L2 da=so-that@purpose-with(da_bismo) | V2c bismo=CONDITIONAL+we | V2 gledali=watch | O2 izlazak_sunca=sunrise .
      also:
        - P Vc V L2 V2c V2 O2 / L2 V2c V2 O2 , V Vc P
        - L2 V2c V2 O2 , P Vc V
    own-purpose.5:
      say: V pritisnite=press+IMPERATIVE+POLITE | O zeleni=green gumb=button | L2 da=so-that@purpose-with(da_biste) | V2c biste=CONDITIONAL+you+POLITE | V2 potvrdili=confirm | O2 uplatu=payment .
      also: L2 V2c V2 O2 , V O
    purpose-for-others.1:
      say: V govorite=speak+IMPERATIVE+POLITE | M polako=slowly | L2 da=so-that@purpose-for-other-with(da) | V2 mogu=can+i | O2 sve=everything | V2b prevesti=translate .
      also: (V M) L2 (V2 (O2 V2b) / O2 V2 V2b) / L2 V2 (O2 V2b) , V M
      not: da mogu > da moći @verb-form-after(da,PRESENT) / za mogu @purpose-for-other-with(da) / da bih mogu @word-not-needed(bih)
    purpose-for-others.2:
      say: S Omar=omar | Vc je=AUXILIARY | V navukao=close:navući | O zavjese=curtain | L2 kako=so-that:kako@purpose-for-other-with(kako_bi) | V2c bi=CONDITIONAL | S2 Sara=sara | V2 mogla=can | V2b spavati=sleep .
      also:
        - L2 V2c S2 V2 V2b , S Vc V O
        - S Vc O V L2 V2c S2 V2 V2b / S Vc , L2 V2c S2 V2 V2b , V O
      not: bi Sara mogla > Sara mogla bi @clitic-second / Sara mogla @word-needed(bi) / bi Sara mogao @verb-agrees-gender
    purpose-for-others.3:
      say: V držat=hold | Vc ću=FUTURE+i | O ljestve=ladder | L2 da=so-that@purpose-for-other-with(da) | V2 ne=not padnete=fall+you+POLITE .
      also: L2 V2 , V Vc O
      not: padnete > pasti / pali @verb-form-after(da,PRESENT) / padneš @form-matches-listener
    purpose-for-others.4:
      say: V šapćemo=whisper+we | L2 da=so-that@purpose-for-other-with(da) | O2c nas=we | S2 djeca=child+PLURAL | V2 ne=not čuju=hear .
      also: V L2 O2c V2 S2 / L2 O2c (S2 V2) , V
    purpose-for-others.5:
      say: V nacrtala=draw+she | Vc je=AUXILIARY | O dijagram=diagram | L2 kako=so-that:kako@purpose-for-other-with(kako_bi) | V2c bi=CONDITIONAL | S2 svi=everyone | V2 mogli=can | V2b razumjeti=understand .
      also:
        - L2 V2c S2 V2 V2b , V Vc O / O Vc V L2 V2c S2 V2 V2b
        - V Vc O L2 V2c V2 S2 V2b
    story.1:
      say: S Tom=tom | V prodaje=sell:prodavati | O svoj=own:svoj>his kombi=van | L2 da=so-that | V2c bi=CONDITIONAL | V2 kupio=buy | O2 opremu=equipment za=for novi=new restoran=restaurant .
    story.2:
      say: T prve=first večeri=evening | P u=in četvrti=neighborhood | V nema=not+have>not+exist | O struje=electricity .
    story.3:
      say: S gospodin_Silva=mr-silva | V donosi=bring:donositi | O svijeće=candle | L2 kako=so-that:kako | V2c bi=CONDITIONAL | S2 Tom=tom | V2 mogao=can | V2b kuhati=cook .
    story.4:
      say: S jedini=only-adj osvijetljeni=bright:osvijetljen prozor=window u=in ulici=street | T ubrzo=soon:ubrzo | V privlači=attract | O znatiželjno=curious mnoštvo=crowd .
    story.5:
      say: T sljedeće=next večeri=evening | S Tom=tom | M sam=self:sam | V gasi=turn-off:gasiti | O svjetla=light-lamp .
  questions:
    - Što Tom prodaje? | Svoj kombi. | Svoj štednjak. | Svoj stan.
    - Što privlači ljude u restoran? | Svjetlo u prozoru. | Miris hrane. | Niske cijene.

passing-it-on:
  title: Tuđe riječi
  patterns:
    reporting-statements:
      name: Prenošenje tuđih riječi
      shape: S je rekao da S V
      notes: that-clause-with(da) reported-tense-stays clitic-second
      forms:
        - umorna sam → rekla je da je umorna
        - let će kasniti → rekli su da će let kasniti
    question-inside:
      name: Pitanje unutar rečenice
      shape:
        - S V gdje je S
        - S V je li S C
      notes: indirect-question-with(li) question-word-first reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S Sara=sara | Vc je=AUXILIARY | V rekla=say | L2 da=that-clause | V2 je=be+she@reported-tense-stays | C2 iscrpljena=exhausted .
      clauses: 2=O
      also: V Vc S L2 V2 C2
      not: da je iscrpljena > da iscrpljena je @clitic-second / da iscrpljena @word-needed(je) / da je iscrpljen @adjective-agrees
    reporting-statements.2:
      say: S stanodavac=landlord | Rc mi=i+DATIVE | Vc je=AUXILIARY | V rekao=tell | L2 da=that-clause | S2 najamnina=rent-noun | V2 uključuje=include@reported-tense-stays | O2 struju=electricity .
      clauses: 2=O
      also: V Rc Vc S L2 S2 V2 O2
      not: mi je rekao > je mi rekao @clitic-cluster / me je rekao @receiver-case(DATIVE) / mi je rekla @verb-agrees-gender
    reporting-statements.3:
      say: S Nina=nina | V kaže=say:kazati | L2 da=that-clause@that-clause-with(da) | V2 je=be+she | C2 alergična=allergic | M2 na=on>to kikiriki=peanut .
      clauses: 2=O
      also: (S V) L2 V2 (C2 M2)
    reporting-statements.4:
      say: V rekao=tell | Vc si=AUXILIARY+you | Rc mi=i+DATIVE | L2 da=that-clause | S2 umak=sauce | V2 nije=not+be@reported-tense-stays | C2 ljut=spicy !
      clauses: 2=O
      also: V Vc Rc L2 V2 (S2 C2)
      not: si mi da > mi si da @clitic-cluster / si me da @receiver-case(DATIVE) / si mi to @that-clause-with(da)
    reporting-statements.5:
      say: S zračni_prijevoznik=airline | V objavio=announce | Vc je=AUXILIARY | L2 da=that-clause | V2c će=FUTURE@reported-tense-stays | S2 let=flight | V2 kasniti=late:kasniti .
      clauses: 2=O
      also:
        - S (V Vc) L2 V2c (S2 V2)
        - zračni prijevoznik objavio je da let kasni.
        - zračni prijevoznik je objavio da let kasni.
      not: će let kasniti > bi let kasniti @reported-tense-stays / let kasniti će @clitic-second / će let kasni @verb-form-after(će,INFINITIVE)
    question-inside.1:
      say: V znate=know+you+POLITE [ li=QUESTION ] | P2 gdje=where@indirect-question-with(gdje) | V2 je=be | S2 najbliža=near-adj+SUPERLATIVE ljekarna=pharmacy ?
      clauses: 2=O
      also: P2 V2 S2 , V
      not: gdje je najbliža ljekarna > gdje najbliža ljekarna je @clitic-second / kamo je najbliža ljekarna @word-for-this-sense(gdje,kamo) / gdje su najbliža ljekarna @verb-agrees
    question-inside.2:
      say: S Mia=mia | Vc je=AUXILIARY | V pitala=ask | V2 je=be li=QUESTION>whether@indirect-question-with(li) | S2 dostava=delivery | C2 besplatna=free-of-charge .
      clauses: 2=O
      also:
        - S Vc V V2 C2 S2
        - V Vc S V2 S2 C2
      not: je li > ako je @word-for-this-sense(je_li,ako) / li je @question-particle-after-focus(li) / jesu li @verb-agrees
    question-inside.3:
      say: V ne=not mogu=can+i | Vc se=REFLEXIVE | Vb sjetiti=remember:sjetiti_se | M2 koliko=how-much@indirect-question-with(koliko) | V2 košta=cost | S2 osiguranje=insurance .
      clauses: 2=O
      also:
        - V Vc Vb M2 S2 V2
        - M2 (V2 S2) , V Vc Vb
    question-inside.4:
      say: S profesorica=professor:profesorica | Vc je=AUXILIARY | V objasnila=explain | M2 zašto=why@indirect-question-with(zašto) | S2 pokus=experiment | V2 nije=not+AUXILIARY>fail uspio=succeed .
      clauses: 2=O
      also:
        - S Vc V M2 V2 S2
        - V Vc S M2 (S2 V2)
    question-inside.5:
      say: V možete=can+you+POLITE [ li=QUESTION ] | Vb provjeriti=check | V2c je=AUXILIARY li=QUESTION>whether@indirect-question-with(li) | V2@word-before-word(je_li,stigao) stigao=arrive | S2 moj=my paket=package ?
      clauses: 2=O
      also: V Vb V2c S2 V2
      not: je li stigao > li je stigao / je stigao li @question-particle-after-focus(li) / je li stigla @verb-agrees-gender
    story.1:
      say: S Leo=leo | V kaže=tell:kazati | R Tomu=tom | L2 da=that-clause | T2 večeras=tonight | V2 dolazi=come:dolaziti | S2@new-subject-last slavni=famous gastronomski=food:gastronomski kritičar=critic .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V ne=not zna=know | C2 tko=who | V2 je=be | S2 kritičar=critic | L3 pa=so | S3 svaki=every gost=guest | V3 dobiva=get:dobivati | O3 besplatan=free-of-charge desert=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T u=in>at ponoć=midnight | S Leo=leo | V zove=call:zvati | L2 i=and | V2 pita=ask | V3c je=AUXILIARY li=QUESTION>whether | S3 večer=evening | M3 dobro=well | V3 prošla=pass:proći>go .
      clauses: 2=main 3=O2
    story.4:
      say: S svi=everyone | Vc su=AUXILIARY | V bili=be+PAST | C oduševljeni=delighted , | L2 ali=but | S2 koji=which gost=guest | V2c je=AUXILIARY | V2 bio=be+PAST | C2 kritičar=critic ?
      clauses: 2=main
    story.5:
      say: X oprosti=sorry:oprosti , | V pobrkao=confuse-mix-up | Vc sam=AUXILIARY+i | O datume=date , | S2 kritičarka=critic:kritičarka | V2 dolazi=come:dolaziti | T2@focus-last sutra=tomorrow .
      clauses: 2=main
  questions:
    - Što Tom daje svakom gostu? | Desert. | Kavu. | Popust.
    - Zašto se Leo ispričava? | Pogriješio je dan. | Zaboravio je platiti. | Probudio je Toma.

at-work:
  title: Na poslu
  patterns:
    asking-someone-to:
      name: Zamoliti koga ili mu reći da što učini
      shape:
        - S moli O da V
        - S kaže R da V
      notes: ask-someone-with(da) verb-form-after(da,PRESENT)
      forms:
        - zamoliti Miju
        - reći Miji
    how-long-since:
      name: Koliko dugo i otkad
      shape:
        - S V već T
        - S V od T
        - S V otkako …
      notes: present-for-continuing duration-with(već) since-with(od)
  sentences:
    asking-someone-to.1:
      say: S gospođa_Novak=ms-novak | V zamolila=ask-request | Vc je=AUXILIARY | O Miju=mia | L2 da=that-clause@ask-someone-with(da) | V2 pripremi=prepare | O2 prezentaciju=presentation .
      clauses: 2=Ob
      also: S Vc (V O) L2 V2 O2
      not: da pripremi > da pripremiti / da pripremila @verb-form-after(da,PRESENT) / pripremi @word-needed(da)
    asking-someone-to.2:
      say: S šefica=boss:šefica | Rc mi=i+DATIVE | Vc je=AUXILIARY | V rekla=tell-instruct | L2 da=that-clause@ask-someone-with(da) | V2 ažuriram=update+i | O2 mrežnu_stranicu=website .
      clauses: 2=O
      also: V Rc Vc S L2 V2 O2
    asking-someone-to.3:
      say: V želite=want+you+POLITE [ li=QUESTION ] | L2 da=that-clause@ask-someone-with(da) | V2 prisustvujem=attend+i | O2 sastanku=meeting+DATIVE@verb-takes-case(prisustvovati,DATIVE) ?
      clauses: 2=O
      also: V L2 O2 V2
      not: da prisustvujem > me prisustvovati @ask-someone-with(da) / da prisustvovati @verb-form-after(da,PRESENT) / prisustvujem @word-needed(da)
    asking-someone-to.4:
      say: S Omar=omar | Vc je=AUXILIARY | V rekao=tell-instruct | R [ svojim=own:svoj>his ] učenicima=student:učenik | L2 da=that-clause@ask-someone-with(da) | O2c ga=he | V2 ne=not prekidaju=interrupt .
      clauses: 2=O
      also: (S Vc R V / R Vc S V) L2 O2c V2
      not: ga ne prekidaju > ne ga prekidaju / ne prekidaju ga @clitic-second / ga ne prekidati @verb-form-after(da,PRESENT)
    asking-someone-to.5:
      say: X [ molim_vas=please:molim_vas ] , | V recite=tell-instruct+IMPERATIVE+POLITE>ask-request | Rc im=they+DATIVE | L2 da=that-clause@ask-someone-with(da) | V2 isporuče=deliver | O2 robu=goods | T2 u=in>on ponedjeljak=monday .
      clauses: 2=O
      also: (X , V Rc / V Rc , X ,) L2 (V2 O2 T2) / V Rc L2 (V2 O2 T2) , X
    how-long-since.1:
      say: S Sara=sara | V radi=work@present-for-continuing | P u=in>at ovoj=this klinici=clinic | T@focus-last [ već=already>for-duration ] šest=six godina=year .
      also:
        - S (V P T) / (P S V T / T S V P)
        - P V S T / T V S P
        - Sara već radi u ovoj klinici šest godina.
        - Sara već radi šest godina u ovoj klinici.
      not: šest godina > šest godinu / šest godini / šest godinama @number-takes-form(šest,GENITIVE)
    how-long-since.2:
      say: T koliko_dugo=how-long | V ste=be+you+POLITE@present-for-continuing | X [ već=already ] | C novinar=journalist ?
      also: T V C X
      not: ste > si @form-matches-listener / biti @verb-agrees / budete @word-for-this-sense(ste,budete)
    how-long-since.3:
      say: V čekamo=wait+we@present-for-continuing | O vašu=your:vaš+POLITE odluku=decision | T od=since@since-with(od) utorka=tuesday .
      also: (V O T)
      not: od utorka > od utorak @preposition-takes-case(od,GENITIVE) / iz utorka @since-with(od) / otkako utorka @word-for-this-sense(od,otkako)
    how-long-since.4:
      say: C nezaposlen=unemployed | V je=be+he@present-for-continuing | L2 otkako=since:otkako@since-with(otkako) | V2c se=REFLEXIVE | S2 tvornica=factory | V2 zatvorila=close .
      also: C V L2 V2c V2 S2 / L2 V2c (S2 V2) , C V
      not: otkako > od @word-for-this-sense(otkako,od) / odakle @word-for-this-sense(otkako,odakle) / iz @since-with(otkako)
    how-long-since.5:
      say: T@time-first [ već=already>for-duration ] tri=three sata=hour | V analiziram=analyze+i@present-for-continuing | O ove=this rezultate=result .
      also:
        - (T V O)
        - već analiziram ove rezultate tri sata.
        - ove rezultate već analiziram tri sata.
        - tri sata već analiziram ove rezultate.
    story.1:
      say: S gospođa_Novak=ms-novak | V moli=ask-request:moliti | O Miju=mia | L2 da=that-clause | V2 osmisli=design-verb | O2 logotip=logo za=for pekarnicu=bakery .
      clauses: 2=Ob
    story.2:
      say: V crtam=draw:crtati+i | T od=since ponedjeljka=monday , | L2 a=and:a | S2 svaka=every ideja=idea | E2c mi=i+DATIVE | V2 je=be | C2 beskorisna=useless !
      clauses: 2=main
    story.3:
      say: S gospođa_Novak=ms-novak | V odbija=reject:odbijati | O deset=ten crteža=drawing , | L2 ali=but | V2 zuri=stare | O2 u=in>at običan=plain smeđi=brown krug=circle .
      clauses: 2=main
    story.4:
      say: V želim=want+i | L2 da=that-clause | O2 ovaj=this veličanstveni=magnificent keks=cookie | V2 pošaljete=send+you+POLITE | R2 pekaru=baker .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V kima=nod | L2 i=and | M2 potajno=secretly | V2 zahvaljuje=thank:zahvaljivati | R2 šalici=cup kave=coffee | S3 koja=RELATIVE | V3c je=AUXILIARY | V3 ostavila=leave-behind | O3 trag=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Komu treba logotip? | Pekaru. | Liječniku. | Frizeru.
    - Od čega je nastao smeđi krug? | Od šalice kave. | Od pokvarene olovke. | Od čokoladnog keksa.

then-and-now:
  title: Nekad i sad
  patterns:
    past-habits:
      name: Navike u prošlosti
      shape:
        - nekad sam V O
        - S je nekad V O
      notes: past-habit-with(nekad) imperfective-for-ongoing
      forms:
        - zaključati → zaključavati
        - skupiti → skupljati
    start-stop-become:
      name: Početi, prestati i postati
      shape:
        - S je počeo V
        - S je prestao V
        - S postaje C
      notes: start-stop-with(početi) verb-form-after(prestati,IMPERFECTIVE) become-with(postati)
  sentences:
    past-habits.1:
      say: T nekad=once-formerly@past-habit-with(nekad) | Vc sam=AUXILIARY+i | Tb svaki=every dan=day | V svirala=play-music | O flautu=flute .
      also:
        - T Vc (Tb V O) / Tb Vc T V O / O Vc T (V Tb) / V Vc T (O Tb)
        - V Vc (O Tb) / Tb (Vc V) O / O Vc (V Tb) ~T
        - svaki sam dan svirala flautu.
      not: svirala > sviram @tense-matches-time / svirao @form-matches-speaker / svirati @auxiliary-forms-tense(biti,PERFECT)
    past-habits.2:
      say: S gospodin_Silva=mr-silva | T nekad=once-formerly@past-habit-with(nekad) | Vc je=AUXILIARY@clitic-cluster | V projektirao=design-verb:projektirati | O motore=engine za=for brodove=ship .
      also:
        - S Vc (T V) O / T Vc S V O / S V Vc T O
        - S (V Vc) O ~T
    past-habits.3:
      say: T nekad=once-formerly@past-habit-with(nekad) | Vb smo=AUXILIARY+we | V@verb-after-clitics plivali=swim | P blizu=near slapa=waterfall .
      also:
        - T Vb P V / P Vb T V / V Vb (T P)
        - V Vb P / P Vb V ~T
      not: smo plivali > plivali @word-needed(smo) / smo plivati / smo plivamo @auxiliary-forms-tense(biti,PERFECT)
    past-habits.4:
      say: Vc jeste=AUXILIARY+you+POLITE [ li=QUESTION ] | T [ nekad=once-formerly ] | V skupljali=collect+IMPERFECTIVE@imperfective-for-ongoing | O razglednice=postcard ?
      also: Vc V (T O)
    past-habits.5:
      say: S [ moji=my ] roditelji=parent | T [ nekad=once-formerly ] | Vc nisu=not+AUXILIARY | V zaključavali=lock:zaključavati+IMPERFECTIVE@imperfective-for-ongoing | O vrata=door .
      also: T S Vc V O / S Vc T V O / (S T) O Vc V
      not: nisu zaključavali > ne zaključavali @past-negation-with(nisu) / nisu zaključavati @auxiliary-forms-tense(biti,PERFECT) / nije zaključavali @verb-agrees
    start-stop-become.1:
      say: S Mia=mia | Vc je=AUXILIARY | V počela=start@start-stop-with(početi) | Vb ići=go | P u=to teretanu=gym .
      also:
        - V Vc S Vb P
        - S Vc V P Vb
      not: ići > otići @verb-form-after(početi,IMPERFECTIVE) / ide / išla @verb-form-after(početi,INFINITIVE)
    start-stop-become.2:
      say: Vc je=AUXILIARY li=QUESTION | S vaša=your:vaš kći=daughter | V prestala=stop-doing@start-stop-with(prestati) | Vb kašljati=cough | T noću=night+INSTRUMENTAL ?
      also:
        - Vc S (V T) Vb
        - Vc V S (Vb T)
      not: kašljati > zakašljati @verb-form-after(prestati,IMPERFECTIVE) / kašlje / kašljala @verb-form-after(prestati,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | T nakon=after završetka_studija=graduation | V želi=want | Vb postati=become@become-with(postati) | C istraživačica=researcher:istraživačica .
      also:
        - T S V Vb C / S V (T Vb-C)
        - S V Vb T C
    start-stop-become.4:
      say: V prestao=stop-doing@start-stop-with(prestati) | Vc sam=AUXILIARY+i se=REFLEXIVE | Vb brijati=shave | L2 jer=because | V2c sam=AUXILIARY+i | V2 želio=want | O2 bradu=beard .
      not: sam se brijati > se sam brijati @clitic-cluster / sam se obrijati @verb-form-after(prestati,IMPERFECTIVE) / sam se brijem @verb-form-after(prestati,INFINITIVE)
    start-stop-become.5:
      say: S klima=climate | P@place-after-subject u=in ovoj=this regiji=region | V postaje=become:postajati@become-with(postajati) | C [ sve=all>more ] suša=dry+COMPARATIVE .
      also: P S V C / S V C P
    story.1:
      say: T nekad=once-formerly | Vc je=AUXILIARY | S gospodin_Silva=mr-silva | V plesao=dance | M sa=with suprugom=wife | P pokraj=next-to fontane=fountain .
    story.2:
      say: L2 nakon=after što=that-clause:što | V2c je=AUXILIARY | V2 umrla=die+she , | V prestao=stop-doing+he | Vc je=AUXILIARY | Vb odlaziti=go:odlaziti | P onamo=there:onamo | L3 i=and | V3 postao=become | C3 usamljen=lonely .
      clauses: 3=main
    story.3:
      say: T jedne=one nedjelje=sunday | S Omar=omar | Oc ga=he | V odvede=take-somewhere:odvesti | P onamo=there:onamo | L2 i=and | V2 počne=start | V2b svirati=play-music | O2 njezinu=her omiljenu=favorite pjesmu=song .
      clauses: 2=main
    story.4:
      say: S Omarova=omar+POSSESSIVE mala=small:mali kći=daughter | V zgrabi=grab | O gospodina_Silvu=mr-silva za=for>by ruke=hand | L2 i=and | S2 oni=they | V2 zaplešu=dance:zaplesati .
      clauses: 2=main
    story.5:
      say: S i=and>also supruga=wife | Ec mi=i+DATIVE>my | Vc je=AUXILIARY | V gazila=step-verb | P po=on:po nogama=foot:noga !
  questions:
    - Gdje su nekad plesali gospodin Silva i njegova supruga? | Pokraj fontane. | Na mostu. | U svom vrtu.
    - Tko sada pleše s gospodinom Silvom? | Omarova kći. | Omarova supruga. | Omarova majka.

the-news:
  title: Vijesti
  patterns:
    what-was-done:
      name: Što je s čim učinjeno
      shape:
        - S je V+n
        - S će biti V+n
      notes: passive-with(biti) verb-agrees-gender
      forms:
        - oštetiti → oštećen, oštećena, oštećeni
        - obnoviti → obnovljen
        - otkriti → otkriven
    people-in-general:
      name: Što ljudi općenito rade
      shape:
        - P se V
        - ljudi V O
      notes: people-in-general-with(se) clitic-second
      forms: ljudi kuhaju → kuha se
  sentences:
    what-was-done.1:
      say: S stari=old most=bridge | V oštećen=damage-verb+PASSIVE | Vc je=AUXILIARY@passive-with(biti) | M u=in>by oluji=storm .
      also:
        - S Vc (V M) / M Vc (V S)
        - stari je most oštećen u oluji.
        - M V Vc S
        - stari je most u oluji oštećen.
      not: oštećen > oštećena @verb-agrees-gender / oštetio / oštetiti @form-needed(PASSIVE)
    what-was-done.2:
      say: T jučer=yesterday | Vc su=AUXILIARY@passive-with(biti) | P na=on>at granici=border | V@verb-before-new-subject uhićena=arrest+PASSIVE | S@new-subject-last dva=two muškarca=man .
      also:
        - T Vc (P V S) / S Vc (T V P) / S V Vc (T P) / P Vc (T V) S / S T Vc V P
        - dva su muškarca jučer uhićena na granici.
        - dva su muškarca uhićena jučer na granici.
        - P Vc T S V / V Vc S (T P) / P T Vc V S
        - dva su muškarca uhićena na granici jučer.
        - dva su muškarca jučer na granici uhićena.
        - dva su muškarca na granici uhićena jučer.
    what-was-done.3:
      say: S knjižnica=library | Vc će=FUTURE | V biti=be+INFINITIVE@passive-with(biti) | Vb obnovljena=rebuild+PASSIVE | T sljedeće=next godine=year .
      also:
        - S Vc T V Vb / T (S Vc) V Vb / T Vc V Vb S
        - sljedeće će godine knjižnica biti obnovljena.
        - sljedeće će godine biti obnovljena knjižnica.
        - S Vc V T Vb
      not: biti obnovljena > obnovljena @word-needed(biti) / biti obnovljen @verb-agrees-gender / biti obnovila @form-needed(PASSIVE)
    what-was-done.4:
      say: P u=in špilji=cave | Vc je=AUXILIARY@passive-with(biti) | V@verb-before-new-subject otkriven=discover+PASSIVE | S@new-subject-last rijedak=rare pauk=spider .
      also:
        - S (Vc V) P / V Vc (S P)
        - rijedak je pauk otkriven u špilji.
        - P V Vc S / S Vc P V
        - rijedak je pauk u špilji otkriven.
      not: otkriven > otkrivena / otkriveno @verb-agrees-gender / otkriti @form-needed(PASSIVE)
    what-was-done.5:
      say: Vc nismo=not+AUXILIARY+we@passive-with(biti) | V [ bili=be+PAST ] upozoreni=warn+PASSIVE | O na=on>about rizike=risk .
      also: O Vc V
    people-in-general.1:
      say: P u=in Indiji=india | Vb se=IMPERSONAL>people@people-in-general-with(se) | V@verb-after-clitics kuha=cook | M s=with mnogo=many različitih=different začina=spice .
      also:
        - P V Vb M / M Vb V P
        - u Indiji kuhaju s mnogo različitih začina.
      not: se kuha > sebe kuha @people-in-general-with(se) / se kuhaju @form-needed(SINGULAR) / se kuhati @form-needed(PRESENT)
    people-in-general.2:
      say: S ljudi=people@people-in-general-with(ljudi) | V bacaju=waste | O ogromne=huge količine=amount hrane=food .
      also:
        - O (S V)
        - S O V
      not: bacaju > baca / bacati @verb-agrees / su bacaju @word-not-needed(su)
    people-in-general.3:
      say: V ne=not treba=should+IMPERSONAL@people-in-general-with(treba) | Vb vjerovati=believe | O svakom=every naslovu=headline+DATIVE@verb-takes-case(vjerovati,DATIVE) .
      also:
        - V O Vb
        - O V Vb
      not: treba vjerovati > treba vjeruje / treba vjerovao @verb-form-after(treba,INFINITIVE) / trebati vjerovati @people-in-general-with(treba)
      notes: impersonal-no-subject
    people-in-general.4:
      say: M kako=how | Vb se=IMPERSONAL>people@people-in-general-with(se) | P ovdje=here | T obično=normally | V@verb-after-clitics slavi=celebrate | S vjenčanje=wedding ?
      also:
        - M Vb (P T-V S) / M Vb T (P V) S
        - M Vb (T P S) V
    people-in-general.5:
      say: P u=in primorskim=coastal selima=village | X uglavnom=generally | Vc se=IMPERSONAL>people@people-in-general-with(se) | V jede=eat | O više=more ribe=fish .
      also:
        - P Vc X V O / X Vc (P V-O) / P (X Vc) O V / P V Vc X O
        - u primorskim se selima uglavnom jede više ribe.
        - u primorskim se selima jede uglavnom više ribe.
        - u primorskim se selima uglavnom više jede ribe.
    story.1:
      say: S ljudi=people | T rijetko=rarely | V čitaju=read | O Leove=leo+POSSESSIVE ozbiljne=serious članke=article o=about gospodarstvu=economy .
    story.2:
      say: T jednog_dana=one-day | V popne=climb+he | Vc se=REFLEXIVE | P na=on stablo=tree | L2 da=so-that | V2 spasi=rescue | O2 papigu=parrot | L3 i=and | V3 ne=not može=can | V3b sići=descend .
      clauses: 3=main
    story.3:
      say: S papiga=parrot | V odleti=fly:odletjeti | P kući=house>home , | L2 a=but:a | O2@emphasis-first Lea=leo+ACCUSATIVE | V2 spase=rescue | S2@new-subject-last vatrogasci=firefighter .
      clauses: 2=main
    story.4:
      say: T sljedećeg=next jutra=morning | S njegova=his fotografija=photo | V tiskana=print+PASSIVE | Vc je=AUXILIARY | P u=in svim=all>every novinama=newspaper .
    story.5:
      say: T nakon=after deset=ten godina=year | X napokon=finally | V sam=be+i | C slavna_osoba=celebrity !
  questions:
    - O čemu govore Leovi članci? | O gospodarstvu. | O divljim životinjama. | O slavnim ljudima.
    - Što se dogodi s papigom? | Odleti kući. | Uhvate je vatrogasci. | Ostane na stablu.

guessing:
  title: Nagađanje
  patterns:
    what-may-be:
      name: Što je možda točno
      shape:
        - možda V O
        - S bi mogao V
      notes: possibility-with(možda) possibility-with(mogao_bi)
    must-or-seems:
      name: Što je sigurno tako ili se tako čini
      shape:
        - S je sigurno C
        - mora da je C
        - čini se da je S C
      notes: deduction-with(sigurno) deduction-with(mora_da) seeming-with(čini_se)
  sentences:
    what-may-be.1:
      say: S ključevi=key | V su=be | X možda=perhaps>may@possibility-with(možda) | P u=in tvom=your ruksaku=backpack .
      also:
        - X V (S P)
        - P V X S
        - u tvom su ruksaku možda ključevi.
      not: su možda > možda @word-needed(su) / su može @word-for-this-sense(možda,može) / je možda @verb-agrees
    what-may-be.2:
      say: X možda=perhaps>may@possibility-with(možda) | V@verb-before-object imate=have+you+POLITE | O blagu=mild infekciju=infection .
      also: V X O
      not: možda imate > možda imati @verb-agrees / može imate @word-for-this-sense(možda,može) / možda imaš @form-matches-listener
    what-may-be.3:
      say: T večeras=tonight | Vb bi=CONDITIONAL | V@verb-after-clitics moglo=may@possibility-with(moglo_bi) | Vd@second-verb-follows biti=be+INFINITIVE>exist | O mećave=snowstorm+GENITIVE .
      also:
        - V Vb (T Vd-O) / O Vb V Vd T
        - V Vb Vd T O
        - večeras može biti mećave.
      not: večeras bi moglo > bi večeras moglo @clitic-second / večeras moglo @word-needed(bi) / večeras bi može @auxiliary-forms-tense(bi,CONDITIONAL)
    what-may-be.4:
      say: V nemojte=not+IMPERATIVE+PLURAL | Vb jesti=eat | O te=that gljive=mushroom | L2 jer=because | V2c bi=CONDITIONAL | V2 mogle=may+they@possibility-with(mogle_bi) | V2b@second-verb-follows biti=be+INFINITIVE | C2 otrovne=poisonous .
      also: (V (Vb O) / O V Vb) (L2 V2c V2 / , V2 V2c) V2b C2 ~L2
    what-may-be.5:
      say: X možda=perhaps>may@possibility-with(možda) | Vc nećemo=not+FUTURE+we | V@word-before-word(nećemo,stići) stići=reach | P u=to luku=harbor | T prije=before zalaska_sunca=sunset .
      also: X Vc (V P T) / (X T) Vc V P / (X P) Vc V T
    must-or-seems.1:
      say: X sigurno=must-deduction@deduction-with(sigurno) | V ste=be+you+POLITE | C vrlo=very ponosni=proud | M na=on>of [ svoju=own:svoj>your ] kćer=daughter .
      also: X V M C / M V X C
      not: sigurno ste > ste sigurno @clitic-second / sigurno @word-needed(ste) / siguran ste @adverb-with(-o)
    must-or-seems.2:
      say: V čini=seem@seeming-with(čini_se) | Vc se=REFLEXIVE | L2 da=that-clause | V2 je=be | S2 gospođa_Novak=ms-novak | C2 zadovoljna=satisfied | M2 mojim=my napretkom=progress+INSTRUMENTAL .
      clauses: 2=S
      also:
        - S2 (V Vc) C2 M2 ~L2 ~V2
        - S2 V2 , V Vc , C2 M2 ~L2
        - V Vc L2 V2 S2 M2 C2
      not: čini se da > čini da @reflexive-verb(se) / se čini da @clitic-second / čini se @word-needed(da)
    must-or-seems.3:
      say: P u=in ovim=this izračunima=calculation | X sigurno=must-deduction@deduction-with(sigurno) | V postoji=exist | S@new-subject-last pogreška=mistake .
      also:
        - X (P V) S / X V S P
        - X V P S / S X V P / P V X S
    must-or-seems.4:
      say: S cijene=price | P@place-after-subject u=in>at ovom=this hotelu=hotel | V čine=seem@seeming-with(činiti_se) | Vc se=REFLEXIVE | C razumnima=reasonable+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also:
        - (S P) (V Vc) C / S Vc (P V-C) / P Vc S V C
        - u ovom se hotelu cijene čine razumnima.
      not: čine se > čini se / činiti se @verb-agrees / čine @reflexive-verb(se)
    must-or-seems.5:
      say: S ova=this narukvica=bracelet | V je=be | C vrlo=very jeftina=cheap | L2 pa=so | X2 mora_da=must-deduction:mora_da@deduction-with(mora_da) | V2 je=be+it | C2 lažna=fake .
      clauses: 2=main
      also:
        - ova je narukvica vrlo jeftina pa mora da je lažna.
        - ova narukvica vrlo je jeftina pa mora da je lažna.
        - S V C , X2 V2 C2 ~L2
        - ova je narukvica vrlo jeftina, mora da je lažna.
        - vrlo je jeftina ova narukvica pa mora da je lažna.
    story.1:
      say: S Sara=sara | V dolazi=come:dolaziti | P kući=house>home | L2 i=and | P2 na=on stolu=table | V2 pronalazi=find:pronalaziti | O2 čudan=strange crn=black predmet=object .
      clauses: 2=main
    story.2:
      say: V misli=think+she | L2 da=that-clause | V2 je=be | S2 to=it | X2 možda=perhaps>may | C2 kamen=rock za=for Omarov=omar+POSSESSIVE sat=lesson o=about vulkanima=volcano .
      clauses: 2=O
    story.3:
      say: S ovo=this | V je=be | X sigurno=must-deduction | C staro=old milijun=million godina=year !
    story.4:
      say: S Omar=omar | V izgleda=look-seem>seem | C posramljeno=embarrassed | L2 i=and | M2 tiho=quietly | V2 stavlja=put:stavljati | O2 svijeću=candle | P2 na=on predmet=object>it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | Oc ga=he | V poljubi=kiss | L2 i=and | M2 hrabro=bravely | V2 pojede=eat:pojesti | O2 komad=piece svoje=own:svoj>her rođendanske=birthday:rođendanski torte=cake .
      clauses: 2=main
  questions:
    - Što Sara misli da je taj predmet? | Kamen. | Kapa. | Igračka.
    - Što je taj predmet zapravo? | Torta. | Svjetiljka. | Štruca kruha.

obstacles:
  title: Prepreke
  patterns:
    too-or-enough:
      name: Previše ili dovoljno
      shape:
        - S je pre+C za …
        - S je dovoljno C da V
      notes: too-much-with(pre-) enough-with(dovoljno) number-takes-form(previše,GENITIVE)
      forms:
        - uzak → preuzak
        - plastika → previše plastike
    against-expectation:
      name: Što ipak vrijedi
      shape:
        - iako S V , S V
        - S V iako S V
      notes: although-with(iako) clitic-second
  sentences:
    too-or-enough.1:
      say: S ova=this ulica=street | V je=be | C preuska=too+narrow@too-much-with(pre-) | M za=for autobus=bus .
      also:
        - S C V M / S V M C / M V S C / C V S M
        - ova je ulica preuska za autobus.
        - ova je ulica za autobus preuska.
      not: preuska > preuzak / preusko @adjective-agrees / preuske @adjective-agrees
    too-or-enough.2:
      say: S nož=knife | V nije=not+be | C dovoljno=enough@enough-with(dovoljno) oštar=sharp | L2 da=so-that | V2 prereže=cut:prerezati | O2 ananas=pineapple .
      also: V S C L2 V2 O2
      not: dovoljno oštar > dovoljan oštar @word-never-changes(dovoljno) / dovoljno oštra / dovoljno oštro @adjective-agrees
    too-or-enough.3:
      say: V nemam=not+have+i | O dovoljno=enough@enough-with(dovoljno) strpljenja=patience+GENITIVE | L2 da=so-that | V2 igram=play+i | O2 šah=chess .
      not: strpljenja > strpljenje / strpljenju / strpljenjem @number-takes-form(dovoljno,GENITIVE)
    too-or-enough.4:
      say: P u=in oceanu=ocean | V ima=have>exist | O previše=too+much@too-much-with(previše) plastike=plastic+GENITIVE .
      also:
        - (P V O)
        - previše ima plastike u oceanu.
      not: plastike > plastika / plastiku / plastici @number-takes-form(previše,GENITIVE)
    too-or-enough.5:
      say: V je=be li=QUESTION | S vaš=your:vaš+POLITE sin=son | C dovoljno=enough@enough-with(dovoljno) star=old | L2 da=so-that | V2 putuje=travel | M2 sam=alone ?
      also: V S C L2 M2 V2
    against-expectation.1:
      say: L2 iako=although@although-with(iako) | V2c je=AUXILIARY | S2 staza=path | V2 bila=be+PAST | C2 strma=steep , | V stigli=reach | Vc smo=AUXILIARY+we | P do=to:do vrha=top .
      also: V Vc P L2 V2c S2 V2 C2 / L2 V2c S2 V2 C2 , P Vc V / P Vc V L2 V2c S2 V2 C2
      not: iako je staza bila > iako staza bila je @clitic-second / unatoč je staza bila @word-for-this-sense(iako,unatoč) / iako staza bila @word-needed(je)
    against-expectation.2:
      say: L2 iako=although@although-with(iako) | V2 je=be+she | C2 darovita=talented , | V nema=not+have+she | O mnogo=much samopouzdanja=confidence .
      also:
        - V O L2 V2 C2 / L2 C2 , V O ~V2
        - L2 V2 C2 , O V
      not: iako je darovita > iako darovita je @clitic-second / unatoč je darovita @word-for-this-sense(iako,unatoč) / iako da je darovita @word-not-needed(da)
    against-expectation.3:
      say: V volim=love+i | O svoje=own:svoj>my zanimanje=profession | L2 iako=although@although-with(iako) | V2 je=be+it | T2@time-before-verb često=often | C2 stresno=stressful .
      also:
        - L2 V2 T2 C2 , V O
        - O V L2 V2 T2 C2 / L2 V2 T2 C2 , O V
    against-expectation.4:
      say: L2 iako=although@although-with(iako) | V2c se=REFLEXIVE | T2 često=often | V2 svađaju=argue+they , | V poštuju=respect-verb+they | O jedno_drugo=each-other .
      also: (V O) L2 V2c (T2 V2) / L2 V2c (T2 V2) , (V O)
      not: iako se često svađaju > iako često svađaju se @clitic-second / iako često svađaju @reflexive-verb(se) / unatoč se često svađaju @word-for-this-sense(iako,unatoč)
    against-expectation.5:
      say: V prepoznao=recognize+he | Oc me=i | Vc [ je=AUXILIARY ] | L2 iako=although@although-with(iako) | V2c sam=AUXILIARY+i | V2 nosio=wear | O2 kacigu=helmet .
      also: L2 V2c V2 O2 , V Oc Vc
    story.1:
      say: S Tomov=tom+POSSESSIVE restoran=restaurant | V je=be | C premalen=too+small | M za=for Nininu=nina+POSSESSIVE rođendansku=birthday:rođendanski zabavu=party .
    story.2:
      say: L2 iako=although | V2 ima=have+he | O2 dovoljno=enough hrane=food | R2 za=for sve=everyone , | V ima=have+he | O samo=only dvanaest=twelve stolica=chair .
    story.3:
      say: L2 iako=although | V2 mrzi=hate | O2 glasnu=loud glazbu=music , | S gospodin_Silva=mr-silva | M velikodušno=generously | V nudi=offer:nuditi | O svoj=own:svoj>his vrt=garden .
    story.4:
      say: T u=in>at ponoć=midnight | V su=be | S studenti=student | C preumorni=too+tired | L2 da=so-that | V2c bi=CONDITIONAL | V2 plesali=dance | L3 i=and | S3 glazba=music | V3 prestaje=stop:prestajati .
      clauses: 3=main
    story.5:
      say: O@fragment-alone samo=only još=more:još jednu=one pjesmu=song , | X molim_vas=please:molim_vas , | L2 i=and | M2@fragment-alone malo=a-little glasnije=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Čega Tom nema dovoljno? | Stolica. | Hrane. | Tanjura.
    - Tko u ponoć želi još glazbe? | Gospodin Silva. | Nina. | Studenti.
