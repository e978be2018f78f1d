people-and-things:
  title: Cilvēki un lietas
  patterns:
    one-who-does:
      name: Tas, kurš kaut ko dara
      shape:
        - S V O , kurš V O
        - S , kas V P , V C
      notes: relative-with(kurš) relative-word-form relative-after-noun
      forms:
        - kurš, kura
        - kuri, kuras
        - kas
    thing-acted-on:
      name: Tas, ar ko kaut ko dara
      shape:
        - S , ko S V , V C
        - S V O , kuru S V
      notes: relative-with(ko) object-case(ACCUSATIVE)
      forms:
        - kas → ko
        - kurš, kura → kuru
        - kuri → kurus
  sentences:
    one-who-does.1:
      say: S [ es=i ] | V pazīstu=know-person | O mehāniķi=mechanic , | S2 kurš=RELATIVE+MASCULINE@relative-word-form | V2 labo=repair:labot | O2 vecus=old motociklus=motorcycle+PLURAL .
      clauses: 2=in-O
      also:
        - O , S2 V2 O2 , S V
        - S V O , S2 O2 V2
      not: kurš > kuru / kura / kuram @relative-word-form
    one-who-does.2:
      say: S sieviete=woman , | S2 kura=RELATIVE+FEMININE@relative-word-form | V2 dzīvo=live | P2 augšstāvā=upstairs , | V ir=be | C arhitekte=architect:arhitekte .
      clauses: 2=in-S
      also: S , S2 P2 V2 , V C / C V S , S2 V2 P2
      not: kura > kurš / kuru / kurai @relative-word-form
    one-who-does.3:
      say: X [ vai=QUESTION ] | S šis=this | V ir=be | C tas=that prāmis=ferry , | S2 kas=RELATIVE@relative-with(kas) | V2 iet=go | P2 uz=to salu=island ?
      clauses: 2=in-C
      also:
        - vai šis ir prāmis, kas iet uz salu?
        - vai tas ir prāmis, kas iet uz salu?
        - vai šis prāmis ir tas, kas iet uz salu?
        - vai tas ir šis prāmis, kas iet uz salu?
    one-who-does.4:
      say: E mums=we+DATIVE | V vajag=need | O@thing-after-experiencer brīvprātīgos=volunteer+PLURAL , | S2 kuri=RELATIVE+PLURAL@relative-word-form | M2 brīvi=fluently | V2 runā=speak | O2 divās=two valodās=language+PLURAL+in .
      clauses: 2=in-O
      also: E V O , S2 (M2 V2 O2)
      not: kuri > kurus / kurš / kuras @relative-word-form
    one-who-does.5:
      say: E [ maniem=my ] kaimiņiem=neighbor+PLURAL+DATIVE | V ir=be>have | S kucēns=puppy , | S2 kas=RELATIVE@relative-with(kas) | V2 rej=bark | T2@duration-after-verb visu=all nakti=night .
      clauses: 2=in-S
      also: E V S , S2 T2 V2
    thing-acted-on.1:
      say: S pīrāgs=pie , | O2 ko=RELATIVE+ACCUSATIVE@relative-with(ko) | V2@verb-before-new-subject izcepa=bake:izcept+PAST | S2@new-subject-last Toms=tom , | V ir=be | C garšīgs=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , V C / C V S , O2 (S2 V2)
      not: ko > kas / kurš / kam @object-case(ACCUSATIVE)
    thing-acted-on.2:
      say: S [ es=i ] | V nevaru=not+can | Vb atvērt=open | O dokumentu=document , | O2 ko=RELATIVE+ACCUSATIVE@relative-with(ko) | S2 [ jūs=you:jūs+POLITE ] | V2 atsūtījāt=send:atsūtīt+PAST .
      clauses: 2=in-O
      also: O , O2 S2 V2 , S (V Vb) / S V Vb O , O2 V2 S2
    thing-acted-on.3:
      say: S Sāra=sara | V valkā=wear | O kaklarotu=necklace , | O2 ko=RELATIVE+ACCUSATIVE@relative-with(ko) | R2 [ viņai=she+DATIVE ] | V2@verb-before-new-subject uzdāvināja=give:uzdāvināt+PAST | S2@new-subject-last Omars=omar .
      clauses: 2=in-O
      also: S V O , O2 (R2 V2 S2)
    thing-acted-on.4:
      say: S grāmatvedis=accountant , | O2 kuru=RELATIVE+ACCUSATIVE@relative-word-form | S2 [ mēs=we ] | V2 nolīgām=hire+PAST , | V ir=be | C ļoti=very uzticams=reliable .
      clauses: 2=in-S
      also: C V S , O2 S2 V2
      not: kuru > kurš / kuram / kurus @relative-word-form
    thing-acted-on.5:
      say: P kur=where | V ir=be | S@focus-last suvenīri=souvenir+PLURAL , | O2 kurus=RELATIVE+PLURAL+ACCUSATIVE@relative-word-form | S2 [ tu=you ] | V2 nopirki=buy:nopirkt+PAST ?
      clauses: 2=in-S
      also: P V S , O2 V2 S2
      not: kurus > kuri / kuru / kuras @relative-word-form
    story.1:
      say: S Mija=mia | V nevar=not+can | Vb atrast=find | O cimdus=glove+PLURAL , | O2 ko=RELATIVE+ACCUSATIVE | V2 noadīja=knit:noadīt+PAST | T2 pagājušajā=last-previous ziemā=winter+in .
      clauses: 2=in-O
    story.2:
      say: S viņa=she | V jautā=ask | R Silvas_kungam=mr-silva+DATIVE – kaimiņam=neighbor+DATIVE , | S2 kurš=RELATIVE | V2 pamana=notice | O2 visu=everything .
      clauses: 2=in-R
    story.3:
      say: S es=i | V pazīstu=know-person | O kādu=some:kāds zagli=thief:zagle , | S2 kas=RELATIVE | V2 zog=steal | O2 mīkstas=soft , siltas=warm lietas=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P viņa=his pagrabā=basement+in | Pb uz=on cimdiem=glove+PLURAL | V@verb-before-new-subject guļ=sleep | S@new-subject-last trīs=three maziņi=tiny kaķēni=kitten+PLURAL .
    story.5:
      say: S Mija=mia | V piedod=forgive | R kaķēnu=kitten+PLURAL+GENITIVE>their mātei=mother+DATIVE | L2 un=and | V2 atnes=bring | R2 viņai=she+DATIVE | O2 arī=also šalli=scarf .
      clauses: 2=main
  questions:
    - Kur ir cimdi? | Pagrabā. | Dārzā. | Zem gultas.
    - Ko Mija atnes kaķēnu mātei? | Šalli. | Pienu. | Spilvenu.

arrangements:
  title: Norunas
  patterns:
    real-condition:
      name: Kas notiks, ja…
      shape:
        - ja S V , S V
        - S V , ja S V
      notes: condition-with(ja) tense-matches-time
      forms: ja rīt līs, mēs atcelsim
    exception-or-requirement:
      name: Vienīgais izņēmums vai nosacījums
      shape:
        - S V , ja vien S V
        - S V , ja vien S ne+V
      notes: provided-with(ja_vien) unless-with(ja_vien_…_ne-)
  sentences:
    real-condition.1:
      say: L2 ja=if@condition-with(ja) | T2 rīt=tomorrow | V2 līs=rain-verb+FUTURE , | S [ mēs=we ] | V atcelsim=cancel+FUTURE | O pikniku=picnic .
      also:
        - L2 (T2 V2) , (S (V O) / O S V) / (S (V O) / O S V) , L2 (T2 V2)
        - L2 (T2 V2) , S O V / S O V , L2 (T2 V2)
      not: līs > lija / līt @tense-matches-time / tas līs @impersonal-no-subject
    real-condition.2:
      say: L2 ja=if@condition-with(ja) | S2 [ jūs=you:jūs+POLITE ] | V2 reģistrēsieties=register+FUTURE | T2@focus-last šodien=today , | V saņemsiet=get:saņemt+you+FUTURE | O atlaidi=discount .
      also:
        - L2 (S2 V2 T2 / (S2 T2) V2) , V O / V O , L2 (S2 V2 T2 / (S2 T2) V2)
        - L2 (V2 T2) , S2 V O / S2 V O , L2 (V2 T2)
      not: ja > vai / jā / lai @condition-with(ja)
    real-condition.3:
      say: T@time-before-verb nekavējoties=immediately | V zvaniet=call+IMPERATIVE | R [ man=i+DATIVE ] , | L2 ja=if@condition-with(ja) | S2 sāpes=pain | V2 kļūst=become | C2 stiprākas=heavy-intense+COMPARATIVE>bad+COMPARATIVE .
      also:
        - (T V R / V (R T)) , L2 S2 V2 C2 / L2 S2 V2 C2 , (T (V R) / V (R T))
        - (T V R) , L2 S2 V2 C2 / L2 S2 V2 C2 , R T V
    real-condition.4:
      say: L2 ja=if@condition-with(ja) | S2 Leo=leo | V2 dabūs=get+FUTURE | O2 vīzu=visa , | S [ viņš=he ] | V lidos=fly+FUTURE | P uz=to Indiju=india .
      also:
        - L2 S2 O2 V2 , S V P
        - Leo lidos uz Indiju, ja viņš dabūs vīzu.
        - ja viņš dabūs vīzu, Leo lidos uz Indiju.
        - Leo, ja viņš dabūs vīzu, lidos uz Indiju.
      not: dabūs > dabūt / dabūšu / dabūsi @verb-agrees
    real-condition.5:
      say: X [ vai=QUESTION ] | S [ es=i ] | V varu=can | Vb dabūt=get | O naudu=money>refund | P atpakaļ=back>refund , | L2 ja=if@condition-with(ja) | S2 sandales=sandal+PLURAL | V2 neder=not+fit ?
      also:
        - X S V (Vb (O P) / O Vb P) , L2 (S2 V2) / L2 (S2 V2) , X S V (Vb (O P) / O Vb P)
        - X S (O V Vb P / V P Vb O) , L2 S2 V2 / X , L2 S2 V2 , S V Vb (O P)
    exception-or-requirement.1:
      say: S [ es=i ] | R [ tev=you+DATIVE ] | V nezvanīšu=not+call+FUTURE , | L2 ja=if>unless@unless-with(ja_vien_…_ne-) [ vien=only:vien>unless ] | S2 [ tas=it ] | V2 nebūs=not+be+FUTURE | C2 steidzami=urgent .
      also: S (R V) , L2 S2 V2 C2 / L2 S2 V2 C2 , S (R V)
      not: nebūs > nebija @tense-matches-time / nebūšu / nebūt @verb-agrees
    exception-or-requirement.2:
      say: S [ tu=you ] | V vari=can>may-allowed | Vb aizņemties=borrow | O manu=my furgonu=van , | L2 ja=if>as-long-as@provided-with(ja_vien) [ vien=only:vien>as-long-as ] | V2 brauksi=drive+you+FUTURE | M2 uzmanīgi=carefully .
      also:
        - (S V (Vb O) / O S V Vb) , L2 (V2 M2) / L2 (V2 M2) , S V (Vb O) / L2 S (V2 M2) , V Vb O / V Vb O , L2 S (V2 M2)
        - S O V Vb , L2 (V2 M2) / L2 (V2 M2) , (S O) V Vb
      not: ja vien > jā vien / ja viens / vai vien @fixed-expression(ja_vien)
    exception-or-requirement.3:
      say: S [ mēs=we ] | V nedabūsim=not+get+FUTURE | O galdiņu=table:galdiņš , | L2 ja=if>unless@unless-with(ja_…_ne-) | E2 [ mums=we+DATIVE ] | V2 nebūs=not+be+FUTURE>not+have | S2 rezervācijas=reservation+GENITIVE .
      also:
        - (S (V O) / O S V) , L2 E2 V2 S2 / L2 E2 V2 S2 , (S (V O) / O S V)
        - S V O , L2 E2 S2 V2 / L2 E2 S2 V2 , S (V O)
    exception-or-requirement.4:
      say: V@verb-before-new-subject derēs=fit+FUTURE>fine-acceptable | S@new-subject-last jebkurš=any hostelis=hostel , | L2 ja=if>as-long-as@provided-with(ja_vien) [ vien=only:vien>as-long-as ] | S2 tas=it | V2 ir=be | C2 tīrs=clean .
      also:
        - S V , L2 S2 V2 C2 / L2 S2 V2 C2 , (V S) / S , L2 S2 V2 C2 , V
        - (S V) , L2 V2 C2 ~S2
        - L2 V2 C2 , (S V) / S , L2 V2 C2 , V ~S2
    exception-or-requirement.5:
      say: S orķestris=orchestra | V spēlēs=play-music+FUTURE | P brīvdabā=outdoors , | L2 ja=if>unless@unless-with(ja_vien_…_ne-) [ vien=only:vien>unless ] | V2 nebūs=not+exist+FUTURE | S2@new-subject-last vētras=storm+GENITIVE .
      also: L2 (V2 S2) , S V P / S V P , L2 S2 V2 / S , L2 V2 S2 , V P
      not: ja vien > jā vien / ja viens / vai vien @fixed-expression(ja_vien)
    story.1:
      say: L2 ja=if | S2 tu=you | T2 sestdien=saturday:sestdien+on | V2 pieskatīsi=babysit+FUTURE | O2 bērnu=child>babysit , | S es=i | R tev=you+DATIVE | V pagatavošu=cook:pagatavot+FUTURE | O vakariņas=dinner .
    story.2:
      say: S Nīna=nina | V vilcinās=hesitate , | L2 jo=because | T2 joprojām=still | V2 atceras=remember | O2 viņa=his briesmīgo=horrible kāpostu=cabbage zupu=soup .
    story.3:
      say: S mēs=we>i ar=with>and Sāru=sara | V palaidīsim_garām=miss-event+FUTURE | O džeza=jazz koncertu=concert , | L2 ja=if>unless vien=only:vien>unless | S2 tu=you | V2 nepalīdzēsi=not+help+FUTURE .
    story.4:
      say: S es=i | V atnākšu=come:atnākt+FUTURE , | L2 ja=if>as-long-as vien=only:vien>as-long-as | S2 tu=you | V2 apsolīsi=promise+FUTURE | V2b negatavot=not+cook !
    story.5:
      say: T sestdien=saturday:sestdien+on | S Omars=omar | V pasūta=order | O picu=pizza , | L2 un=and | S2 viņa=his meita=daughter | M2 sirsnīgi=warmly | V2 pateicas=thank | R2 Nīnai=nina+DATIVE .
      clauses: 2=main
  questions:
    - Uz kurieni grib iet Omars un Sāra? | Uz koncertu. | Uz kāzām. | Uz restorānu.
    - Kas Omaram ir jāapsola? | Negatavot. | Nekavēt. | Nedziedāt.

what-happened:
  title: Kas atgadījās
  patterns:
    background-and-event:
      name: Kas notika tajā brīdī
      shape:
        - S V , kad S V
        - kamēr S V , S V
      notes: background-and-event(gludināju,iezvanījās) imperfective-for-ongoing perfective-for-whole
      forms:
        - zvanīja → iezvanījās
        - dzirdēja → izdzirdēja
    before-after-doing:
      name: Viena darbība pirms vai pēc otras
      shape:
        - S V , pirms S V
        - pēc tam kad S V , S V
      notes: before-with(pirms) after-with(pēc_tam_kad)
  sentences:
    background-and-event.1:
      say: S [ es=i ] | V gludināju=iron-verb+PAST@background-and-event(gludināju,iezvanījās) | O kreklu=shirt , | L2 kad=when-link | V2@verb-before-new-subject iezvanījās=ring-verb:iezvanīties+PAST | S2@new-subject-last telefons=phone .
      also:
        - S V O , L2 S2 V2 / L2 (V2 S2) , S V O
        - kad es gludināju kreklu, iezvanījās telefons.
        - kad es gludināju kreklu, telefons iezvanījās.
        - telefons iezvanījās, kad es gludināju kreklu.
      not: gludināju > gludināšu @tense-matches-time / biju gludināt / biju gludināju @simple-form-for-progress
    background-and-event.2:
      say: S Nīna=nina | V savainoja=hurt-injure+PAST | O plaukstas_locītavu=wrist , | L2 kad=when-link>while | V2 spēlēja=play+PAST@background-and-event(spēlēja,savainoja) | O2 tenisu=tennis .
      also:
        - L2 V2 O2 , S V O / S , L2 V2 O2 , V O / (O S) V , L2 V2 O2
        - kad Nīna spēlēja tenisu, savainoja plaukstas locītavu.
        - Nīna spēlēja tenisu, kad savainoja plaukstas locītavu.
    background-and-event.3:
      say: S [ mēs=we ] | V šķērsojām=cross+PAST@background-and-event(šķērsojām,apstājās) | O tiltu=bridge , | L2 kad=when-link | V2@verb-before-new-subject apstājās=stop+PAST | S2@new-subject-last dzinējs=engine .
      also:
        - S V O , L2 S2 V2 / L2 (V2 S2) , S V O
        - kad mēs šķērsojām tiltu, apstājās dzinējs.
        - kad mēs šķērsojām tiltu, dzinējs apstājās.
        - dzinējs apstājās, kad mēs šķērsojām tiltu.
      not: apstājās > apstāsies @tense-matches-time / apstājāmies / apstāties @verb-agrees
    background-and-event.4:
      say: L2 kamēr=while | S2 visi=everyone | V2 gulēja=sleep+PAST@background-and-event(gulēja,iekļuva) , | P mājā=house+in | V@verb-before-new-subject iekļuva=enter:iekļūt+PAST | S@new-subject-last kramplauzis=burglar .
      also:
        - L2 S2 V2 , S (V P) / (P V S / S (V P)) , L2 S2 V2 / S , L2 S2 V2 , V P
        - L2 S2 V2 , P S V / P , L2 S2 V2 , V S
    background-and-event.5:
      say: O ko=what | S [ jūs=you:jūs+POLITE ] | V darījāt=do+PAST , | L2 kad=when-link | V2 izdzirdējāt=hear:izdzirdēt+you+PAST@background-and-event(darījāt,izdzirdējāt) | O2 sprādzienu=explosion ?
      also: L2 V2 O2 , O S V / L2 S V2 O2 , O V / O V , L2 S V2 O2
      not: darījāt > darīsiet @tense-matches-time / bijāt darīt / bijāt darījāt @simple-form-for-progress
    before-after-doing.1:
      say: V nomazgā=wash:nomazgāt+IMPERATIVE | O rokas=hand+PLURAL , | L2 pirms=before@before-with(pirms) | V2 pieskaries=touch+you | O2 brūcei=wound+DATIVE .
      also: L2 (V2 O2) , (V O) / (V O) , L2 (V2 O2)
      not: pieskaries > pieskarties / pieskaras / pieskaros @verb-agrees
    before-after-doing.2:
      say: L2 [ pēc_tam=after:pēc_tam@after-with(pēc_tam_kad) ] kad=when-link>after | S2 Mija=mia | V2 bija=AUXILIARY+PAST izkravājusi=unpack+PARTICIPLE | O2 koferi=suitcase , | S [ viņa=she ] | M mazliet=a-little>short | V nosnaudās=sleep:nosnausties+PAST>nap .
      also:
        - L2 S2 (V2 O2) , S (M V) / S2 (M V) , L2 S V2 O2 / L2 S V2 O2 , S2 (M V) / S2 , L2 S V2 O2 , M V
        - izkravājusi koferi, Mija mazliet nosnaudās.
        - koferi izkravājusi, Mija mazliet nosnaudās.
        - Mija, izkravājusi koferi, mazliet nosnaudās.
        - pēc tam kad Mija bija koferi izkravājusi, viņa mazliet nosnaudās.
    before-after-doing.3:
      say: S [ es=i ] | T vienmēr=always | V pārbaudu=check | O [ laika=time>forecast ] prognozi=forecast , | L2 pirms=before@before-with(pirms) | V2 eju=go+i makšķerēt=fish-verb .
      also:
        - (S T V O / T S V O / O S T V) , L2 V2 / L2 V2 , S T V O / L2 S V2 , T V O / S T , L2 V2 , V O / S , L2 V2 , T V O / T V O , L2 S V2
        - S O T V , L2 V2 / L2 V2 , (T S V O / S O T V)
      not: pirms > priekšā / agrāk / vispirms @before-with(pirms)
    before-after-doing.4:
      say: L2 [ pēc_tam=after:pēc_tam@after-with(pēc_tam_kad) ] kad=when-link>after | S2 sviests=butter | V2 [ ir=AUXILIARY ] izkusis=melt+PARTICIPLE , | V pievieno=add+IMPERATIVE | O pārējās=other:pārējais sastāvdaļas=ingredient+PLURAL .
      also: (V O) , L2 (S2 V2) / L2 V2 S2 , V O
      not: pēc_tam kad > pēc / pēc ko / aiz @after-with(pēc_tam_kad)
    before-after-doing.5:
      say: S viņi=they | V apsprieda=discuss+PAST | O līgumu=agreement , | L2 pirms=before@before-with(pirms) | O2 [ to=it ] | V2 parakstīja=sign+PAST .
      also:
        - S (V O) , L2 (O2 V2) / L2 (O2 V2) , S (V O)
        - pirms parakstīja līgumu, viņi to apsprieda.
        - pirms viņi parakstīja līgumu, to apsprieda.
        - S , L2 (O2 V2) , V O / L2 S (O2 V2) , V O
        - pirms līgumu parakstīja, viņi to apsprieda.
        - pirms parakstīja līgumu, viņi apsprieda to.
    story.1:
      say: S Leo=leo | M kopā=together ar=with Miju=mia | V gaidīja=wait+PAST | P lidostā=airport+in , | L2 kad=when-link | V2 pamanīja=notice+PAST | O2 problēmu=problem .
    story.2:
      say: L2 pirms=before | V2 izgāju=leave:iziet+i+PAST | P2 no=from mājām=home , | S es=i | V noliku=put+PAST | O pasi=passport | P drošā=safe vietā=place+in , | L3 bet=but | P3 kur=where ?
      clauses: 3=main
    story.3:
      say: L2 pēc_tam=after:pēc_tam kad=when-link>after | S2 Mija=mia | V2 bija=AUXILIARY+PAST pārmeklējusi=search-through+PARTICIPLE | O2 visu=all viņa=his bagāžu=luggage , | S viņa=she | V nopūtās=sigh+PAST | L3 un=and | V3 apsēdās=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V sauca=call:saukt+PAST | O taksometru=taxi , | L2 kad=when-link | S2 viņa=she | M2 pēkšņi=suddenly | V2 ieķiķinājās=giggle:ieķiķināties+PAST .
    story.5:
      say: O ko=what | S tu=you | V turi=hold | P otrā=other:otrs rokā=hand+in ?
  questions:
    - Kur bija pase? | Leo rokā. | Leo bagāžā. | Leo mājās.
    - Ko Leo darīja, kad Mija ieķiķinājās? | Sauca taksometru. | Pirka biļeti. | Vēra vaļā koferi.

goals:
  title: Mērķi
  patterns:
    own-purpose:
      name: Kādā nolūkā kaut ko dara
      shape: S V , lai V+tu O
      notes: purpose-with(lai) verb-form-after(lai,CONDITIONAL)
      forms:
        - atvērt → lai atvērtu
        - mazināt → lai mazinātu
    purpose-for-others:
      name: Darīt kaut ko cita labā
      shape:
        - S V , lai S V+tu
        - S V , lai S varētu Vb
      notes: purpose-for-other-with(lai) verb-form-after(lai,CONDITIONAL)
      forms:
        - varēt → lai es varētu
        - nokrist → lai jūs nenokristu
  sentences:
    own-purpose.1:
      say: S Toms=tom | V krāj=save-money | O [ naudu=money ] , | L2 lai=so-that@purpose-with(lai) | V2 atvērtu=open+CONDITIONAL | O2 restorānu=restaurant .
      also:
        - L2 V2 O2 , S V O / S , L2 V2 O2 , V O / (S O) V , L2 V2 O2
        - S V O , L2 O2 V2
      not: atvērtu > atvērt / atvērs / atvēra @verb-form-after(lai,CONDITIONAL)
    own-purpose.2:
      say: S [ es=i ] | V nodarbojos=do:nodarboties | O ar=with jogu=yoga , | L2 lai=so-that@purpose-with(lai) | V2 mazinātu=reduce+CONDITIONAL | O2 stresu=stress .
      also: L2 (V2 O2) , S V O / S , L2 V2 O2 , V O / (S O) V , L2 V2 O2 / S V O , L2 O2 V2
      not: mazinātu > mazināt / mazināšu / mazināju @verb-form-after(lai,CONDITIONAL)
    own-purpose.3:
      say: S Nīna=nina | M cītīgi=hard-adv | V mācās=study:mācīties , | L2 lai=so-that@purpose-with(lai) | V2 saņemtu=get:saņemt+CONDITIONAL | O2 stipendiju=scholarship .
      also:
        - L2 V2 O2 , S (M V) / S , L2 V2 O2 , M V / S V M , L2 V2 O2
        - S M V , L2 O2 V2
      not: lai > priekš / par / uz @purpose-with(lai)
    own-purpose.4:
      say: S [ mēs=we ] | V uzkāpām=climb+PAST | P pakalnā=hill+in , | L2 lai=so-that@purpose-with(lai) | V2 vērotu=watch:vērot+CONDITIONAL | O2 saullēktu=sunrise .
      also:
        - L2 V2 O2 , S V P / S , L2 V2 O2 , V P / (S P) V , L2 V2 O2
        - S V P , L2 O2 V2
    own-purpose.5:
      say: V nospiediet=press+IMPERATIVE | O zaļo=green+DEFINITE pogu=button , | L2 lai=so-that@purpose-with(lai) | V2 apstiprinātu=confirm+CONDITIONAL | O2 maksājumu=payment .
      also:
        - L2 (V2 O2) , V O / V O , L2 O2 V2
        - O V , L2 V2 O2
    purpose-for-others.1:
      say: V runājiet=speak+IMPERATIVE | M lēni=slowly , | L2 lai=so-that@purpose-for-other-with(lai) | S2 es=i | V2 varētu=can+CONDITIONAL | O2@object-between-verbs visu=everything | V2b iztulkot=translate .
      also: V M , L2 S2 (V2 (O2 V2b) / O2 V2 V2b) / L2 S2 (V2 (O2 V2b) / O2 V2 V2b) , V M
      not: varētu > varēt / varēšu / varēju @verb-form-after(lai,CONDITIONAL)
    purpose-for-others.2:
      say: S Omars=omar | V aizvilka=close:aizvilkt+PAST | O aizkarus=curtain+PLURAL , | L2 lai=so-that@purpose-for-other-with(lai) | S2 Sāra=sara | V2 varētu=can+CONDITIONAL | V2b gulēt=sleep .
      also: L2 S2 V2 V2b , S V O / (S O) V , L2 S2 V2 V2b / S , L2 S2 V2 V2b , V O
    purpose-for-others.3:
      say: S [ es=i ] | V pieturēšu=hold:pieturēt+FUTURE | O kāpnes=ladder , | L2 lai=so-that@purpose-for-other-with(lai) | S2 jūs=you:jūs+POLITE | V2 nenokristu=not+fall:nokrist+CONDITIONAL .
      also:
        - L2 S2 V2 , S (V O) / (S O) V , L2 S2 V2
        - S , L2 S2 V2 , V O
      not: nenokristu > nenokrist / nenokritīsiet / nenokrita @verb-form-after(lai,CONDITIONAL)
    purpose-for-others.4:
      say: S [ mēs=we ] | V čukstam=whisper , | L2 lai=so-that@purpose-for-other-with(lai) | S2 bērni=child+PLURAL | O2 [ mūs=we+ACCUSATIVE ] | V2 nedzirdētu=not+hear+CONDITIONAL .
      also: S V , L2 (S2 (O2 V2) / O2 (S2 V2)) / L2 (S2 (O2 V2) / O2 (S2 V2)) , S V
      not: nedzirdētu > nedzirdēt / nedzirdēs / nedzirdēja @verb-form-after(lai,CONDITIONAL)
    purpose-for-others.5:
      say: S viņa=she | V uzzīmēja=draw:uzzīmēt+PAST | O shēmu=diagram , | L2 lai=so-that@purpose-for-other-with(lai) | S2 visi=everyone | V2 varētu=can+CONDITIONAL | V2b saprast=understand .
      also:
        - L2 S2 V2 V2b , S V O / (S O) V , L2 S2 V2 V2b / S V O , L2 (V2 V2b) S2
        - S , L2 S2 V2 V2b , V O
    story.1:
      say: S Toms=tom | V pārdod=sell | O savu=own:savs>his furgonu=van , | L2 lai=so-that | V2 nopirktu=buy:nopirkt+CONDITIONAL | O2 aprīkojumu=equipment | R2 savam=own:savs>his jaunajam=new restorānam=restaurant+DATIVE .
    story.2:
      say: T pirmajā=first vakarā=evening+in | P apkaimē=neighborhood+in | V nav=not+exist | S@new-subject-last elektrības=electricity+GENITIVE .
    story.3:
      say: S Silvas_kungs=mr-silva | V atnes=bring | O sveces=candle+PLURAL , | L2 lai=so-that | S2 Toms=tom | V2 varētu=can+CONDITIONAL | V2b gatavot=cook .
    story.4:
      say: S vienīgais=only-adj gaišais=bright logs=window ielā=street+in | T drīz=soon | V piesaista=attract | O ziņkārīgu=curious pūli=crowd .
    story.5:
      say: T nākamajā=next vakarā=evening+in | S Toms=tom | V izslēdz=turn-off | O gaismu=light-lamp | M@focus-last pats=self:pats .
  questions:
    - Ko Toms pārdod? | Savu furgonu. | Savu plīti. | Savu dzīvokli.
    - Kas piesaista cilvēkus restorānam? | Gaisma logā. | Ēdiena smarža. | Zemās cenas.

passing-it-on:
  title: Atstāstījums
  patterns:
    reporting-statements:
      name: Ko kāds ir teicis
      shape: S V , ka S V
      notes: that-clause-with(ka) reported-tense-stays
      forms: esmu pārgurusi → teica, ka ir pārgurusi
    question-inside:
      name: Jautājums teikuma iekšienē
      shape:
        - S V , kur V S
        - S V , vai S V
      notes: indirect-question-with(vai) content-after-verb
  sentences:
    reporting-statements.1:
      say: S Sāra=sara | V teica=say+PAST , | L2 ka=that-clause | S2 [ viņa=she ] | V2 ir=be@reported-tense-stays | C2 pārgurusi=exhausted .
      clauses: 2=O
      not: ir > esmu / esi / būt @verb-agrees
    reporting-statements.2:
      say: S saimnieks=landlord | R man=i+DATIVE | V teica=tell:teikt+PAST , | L2 ka=that-clause | P2 īrē=rent-noun+in | V2@verb-before-new-subject [ ir=be@reported-tense-stays ] iekļauta=include+PASSIVE | S2@new-subject-last elektrība=electricity .
      clauses: 2=O
      also:
        - (S (R V) / R S V) , L2 (P2 V2 S2 / S2 (V2 P2) / P2 S2 V2)
        - saimnieks man teica, ka elektrība ir īrē iekļauta.
    reporting-statements.3:
      say: S Nīna=nina | V saka=say , | L2 ka=that-clause@that-clause-with(ka) | S2 [ viņa=she ] | V2 ir=be | C2 alerģiska=allergic | M2 pret=against>to zemesriekstiem=peanut+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 (S2 M2) V2 C2
        - S V , L2 S2 V2 M2 C2
      not: ka > kas / ko / tas @that-clause-with(ka)
    reporting-statements.4:
      say: S [ tu=you ] | R man=i+DATIVE | V teici=tell:teikt+PAST , | L2 ka=that-clause | S2 mērce=sauce | V2 nav=not+be@reported-tense-stays | C2 asa=spicy !
      clauses: 2=O
      also:
        - (S V R / R S V) , L2 S2 V2 C2
        - S V , L2 S2 V2 C2 ~R
    reporting-statements.5:
      say: S aviokompānija=airline | V paziņoja=announce+PAST , | L2 ka=that-clause | S2 reiss=flight | V2 kavēsies=late:kavēties+FUTURE@reported-tense-stays .
      clauses: 2=O
      also: S V , L2 V2 S2
      not: kavēsies > kavētos @reported-tense-stays / kavēties / kavēšos @verb-agrees
    question-inside.1:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V zināt=know , | P2 kur=where@indirect-question-with(kur) | V2 ir=be | S2@focus-last tuvākā=near-adj+SUPERLATIVE aptieka=pharmacy ?
      clauses: 2=O
      also: X S V , P2 S2 V2
    question-inside.2:
      say: S Mija=mia | V jautāja=ask+PAST , | L2 vai=whether@indirect-question-with(vai) | S2 piegāde=delivery | V2 ir=be | C2 bez_maksas=free-of-charge:bez_maksas .
      clauses: 2=O
      not: vai > ja / ka / ko @indirect-question-with(vai)
    question-inside.3:
      say: S [ es=i ] | V nevaru=not+can | Vb atcerēties=remember , | M2 cik=how-much@indirect-question-with(cik) | V2 maksā=cost | S2@focus-last apdrošināšana=insurance .
      clauses: 2=O
      also: S V Vb , M2 S2 V2 / M2 (V2 S2) , S V Vb
      not: cik maksā > maksā cik @question-word-first / ka cik maksā @word-not-needed(ka) / cik maksāt @verb-agrees
    question-inside.4:
      say: S profesore=professor:profesore | V paskaidroja=explain+PAST , | M2 kāpēc=why@indirect-question-with(kāpēc) | S2 eksperiments=experiment | V2 neizdevās=fail+PAST .
      clauses: 2=O
      also: S V , M2 V2 S2
    question-inside.5:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V varētu=can+CONDITIONAL | Vb pārbaudīt=check , | L2 vai=whether@indirect-question-with(vai) | S2 [ mana=my ] paka=package | V2 [ ir=AUXILIARY ] pienākusi=arrive:pienākt+PARTICIPLE ?
      clauses: 2=O
      also: X S V Vb , L2 V2 S2
      not: vai mana > kas mana / ko mana / kurš mana @indirect-question-with(vai)
    story.1:
      say: S Leo=leo | V pasaka=tell | R Tomam=tom+DATIVE , | L2 ka=that-clause | T2 šovakar=tonight | V2@verb-before-new-subject ieradīsies=come:ierasties+FUTURE | S2@new-subject-last slavens=famous restorānu=restaurant>food kritiķis=critic .
      clauses: 2=O
    story.2:
      say: S Toms=tom | V nezina=not+know , | C2 kurš=who:kurš | V2 ir=be | S2 kritiķis=critic , | L3 tāpēc=so | S3 katrs=every viesis=guest | V3 saņem=get:saņemt | O3 bezmaksas=free-of-charge desertu=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T pusnaktī=midnight+at | S Leo=leo | V zvana=call | L2 un=and | V2 jautā=ask , | L3 vai=whether | S3 vakars=evening | V3 pagāja=go:paiet+PAST | M3 labi=well .
      clauses: 2=main 3=O2
    story.4:
      say: S visi=everyone | V bija=be+PAST | C sajūsmināti=delighted , | L2 bet=but | S2 kurš=which viesis=guest | V2 bija=be+PAST | C2 kritiķis=critic ?
      clauses: 2=main
    story.5:
      say: X piedod=sorry:piedod , | S es=i | V sajaucu=confuse-mix-up+PAST | O datumus=date+PLURAL , | L2 un=and | S2 kritiķe=critic:kritiķe | V2 ieradīsies=come:ierasties+FUTURE | T2@focus-last rīt=tomorrow .
      clauses: 2=main
  questions:
    - Ko Toms dod katram viesim? | Desertu. | Kafiju. | Atlaidi.
    - Kāpēc Leo atvainojas? | Viņš sajauca dienas. | Viņš aizmirsa samaksāt. | Viņš pamodināja Tomu.

at-work:
  title: Darbā
  patterns:
    asking-someone-to:
      name: Lūgt vai likt kādam ko darīt
      shape:
        - S V R Vb O
        - S V , lai S V+tu
      notes: ask-someone-with(lai) verb-form-after(lūgt,INFINITIVE) verb-takes-case(likt,DATIVE)
    how-long-since:
      name: Cik ilgi un kopš kura laika
      shape:
        - S V jau T
        - S V kopš T
      notes: present-for-continuing since-with(kopš) time-case(ACCUSATIVE)
      forms:
        - seši gadi → jau sešus gadus
        - otrdiena → kopš otrdienas
  sentences:
    asking-someone-to.1:
      say: S Novākas_kundze=ms-novak | V lūdza=ask-request+PAST | R@receiver-after-verb Mijai=mia+DATIVE | Vb sagatavot=prepare+INFINITIVE@ask-someone-with(sagatavot) | O@object-after-verb prezentāciju=presentation .
      also: (S R) V Vb O / S V R O Vb / O S V (R Vb) / S V (O Vb) R
      not: sagatavot > sagatavo / sagatavotu / sagatavoja @verb-form-after(lūgt,INFINITIVE)
    asking-someone-to.2:
      say: S [ mana=my ] priekšniece=boss | R man=i+DATIVE@verb-takes-case(likt,DATIVE) | V lika=tell-instruct+PAST | Vb atjaunināt=update+INFINITIVE | O@object-after-verb mājaslapu=website .
      also: (S (R V) / R S V) (Vb O) / O S (R V) Vb
      not: man > mani / es / manis @verb-takes-case(likt,DATIVE)
    asking-someone-to.3:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V gribat=want , | L2 lai=so-that@ask-someone-with(lai) | S2 es=i | V2 piedalītos=attend:piedalīties+CONDITIONAL | P2 sanāksmē=meeting+in ?
      clauses: 2=O
      also: X S V , L2 ((S2 P2) V2 / P2 V2 S2)
      not: lai es piedalītos > mani piedalīties @word-needed(lai) / lai es piedalīties / lai es piedalīšos @verb-form-after(lai,CONDITIONAL)
    asking-someone-to.4:
      say: S Omars=omar | V lika=tell-instruct+PAST | R@receiver-after-verb [ saviem=own:savs>his ] skolēniem=student:skolēns+PLURAL+DATIVE | O@object-between-verbs [ viņu=he+ACCUSATIVE ] | Vb nepārtraukt=not+interrupt@ask-someone-with(nepārtraukt) .
      also: (S (V R) / R S V) (O Vb)
    asking-someone-to.5:
      say: X [ lūdzu=please ] , | V palūdziet=ask-request:palūgt+IMPERATIVE | R viņiem=they+DATIVE | Vb piegādāt=deliver@ask-someone-with(piegādāt) | O@object-after-verb preces=goods | T@focus-last pirmdien=monday:pirmdien+on .
      also:
        - (X , V R / V , X , R / V R , X ,) (Vb O T) / V R (Vb O T) , X
        - X , R V (Vb O T)
    how-long-since.1:
      say: S Sāra=sara | P šajā=this klīnikā=clinic+in | V strādā=work@present-for-continuing | T@duration-after-verb [ jau=already ] sešus=six gadus=year+PLURAL+for-duration@time-case(ACCUSATIVE) .
      also:
        - S (P V T) / P S (V T) / T S V P
        - T (S P) V / (T P) V S
      not: sešus gadus > sešiem gadiem / seši gadus / sešus gadiem @time-case(ACCUSATIVE)
    how-long-since.2:
      say: T cik_ilgi=how-long | S [ jūs=you:jūs+POLITE ] | Tb [ jau=already ] | V esat=be@present-for-continuing | C žurnālists=journalist ?
      also:
        - T (Tb S V / S V Tb) C
        - Tb T S V C
    how-long-since.3:
      say: S [ mēs=we ] | V gaidām=wait@present-for-continuing | O jūsu=your:jūsu+POLITE lēmumu=decision | T@focus-last kopš=since@since-with(kopš) otrdienas=tuesday+GENITIVE .
      also:
        - (S T) V O / (S O) V T / S V T O
        - (S T O) V
      not: otrdienas > otrdiena / otrdienu / otrdienā @preposition-takes-case(kopš,GENITIVE)
    how-long-since.4:
      say: S viņš=he | V ir=be@present-for-continuing | C bez_darba=unemployed , | L2 kopš=since@since-with(kopš) | V2 slēdza=close:slēgt+PAST | O2 rūpnīcu=factory .
      also: (S V C / C S V) , L2 (V2 O2) / L2 (V2 O2) , S V C / S , L2 (V2 O2) , V C
    how-long-since.5:
      say: S [ es=i ] | V analizēju=analyze@present-for-continuing | O šos=this+PLURAL rezultātus=result+PLURAL | T@duration-after-verb [ jau=already ] trīs=three stundas=hour+PLURAL+for-duration .
      also:
        - S (V O T) / O S (V T) / T S V O
        - T (S O) V
      not: stundas > stundām / stundās / stunda @time-case(ACCUSATIVE)
    story.1:
      say: S Novākas_kundze=ms-novak | V lūdz=ask-request | R@receiver-after-verb Mijai=mia+DATIVE | Vb izstrādāt=design-verb:izstrādāt | O@object-after-verb logotipu=logo | Rb maiznīcai=bakery+DATIVE .
    story.2:
      say: S es=i | V zīmēju=draw | T kopš=since pirmdienas=monday , | L2 un=and | S2 visas=all>every idejas=idea+PLURAL | V2 ir=be | C2 nederīgas=useless !
      clauses: 2=main
    story.3:
      say: S Novākas_kundze=ms-novak | V noraida=reject | O desmit=ten zīmējumus=drawing+PLURAL , | L2 bet=but | V2 cieši_veras=stare | O2 vienkāršā=plain brūnā=brown aplī=circle+in .
      clauses: 2=main
    story.4:
      say: S es=i | V gribu=want , | L2 lai=so-that | S2 jūs=you:jūs+POLITE | V2 nosūtītu=send:nosūtīt+CONDITIONAL | O2 šo=this lielisko=magnificent cepumu=cookie | R2 maizniekam=baker+DATIVE .
      clauses: 2=O
    story.5:
      say: S Mija=mia | V pamāj=nod | L2 un=and | M2@manner-before-verb klusībā=secretly:klusībā | V2 pateicas=thank | R2 kafijas=coffee krūzei=cup+DATIVE , | S3 kas=RELATIVE | V3 atstāja=leave-behind+PAST | O3 šo=this nospiedumu=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Kam vajag logotipu? | Maizniekam. | Ārstam. | Frizierim.
    - No kā radās brūnais aplis? | No kafijas krūzes. | No salūzušas pildspalvas. | No šokolādes cepuma.

then-and-now:
  title: Toreiz un tagad
  patterns:
    past-habits:
      name: Agrākie ieradumi
      shape:
        - agrāk S V O
        - S mēdza Vb
      notes: past-habit-with(agrāk) verb-form-after(mēgt,INFINITIVE)
      forms:
        - es mēdzu, tu mēdzi, viņš mēdza
        - mēs mēdzām, jūs mēdzāt
    start-stop-become:
      name: Sākt, pārstāt un kļūt
      shape:
        - S sāk/pārstāj Vb
        - S kļūst C
        - S kļūst par C
      notes: start-stop-with(sākt) become-with(kļūt)
      forms:
        - kļūt sausākam
        - kļūt par pētnieci
  sentences:
    past-habits.1:
      say: T agrāk=formerly@past-habit-with(agrāk) | S [ es=i ] | Tb katru=every dienu=day | V spēlēju=play-music+PAST | O flautu=flute .
      also:
        - (T S) (Tb V O) / O (S T) V Tb / Tb (S T) V O
        - S Tb T V O / (S O) T (Tb V) / T Tb S V O
      not: spēlēju > spēlēšu @tense-matches-time / spēlēja / spēlēt @verb-agrees
    past-habits.2:
      say: S Silvas_kungs=mr-silva | T agrāk=formerly@past-habit-with(agrāk) | V projektēja=design-verb+PAST | O kuģu=ship+PLURAL+GENITIVE dzinējus=engine+PLURAL .
      also:
        - T S V O / S V T O / (O T) V S
        - (S T O) V / S V O T
    past-habits.3:
      say: S [ mēs=we ] | V mēdzām=tend+PAST>HABITUAL@past-habit-with(mēdzām) | Vb peldēties=swim:peldēties | P pie=at>near ūdenskrituma=waterfall .
      also: (S P) V Vb / S V P Vb
      not: peldēties > peldēsimies / peldamies / peldējās @verb-form-after(mēgt,INFINITIVE)
    past-habits.4:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | T agrāk=formerly@past-habit-with(agrāk) | V kolekcionējāt=collect+PAST | O pastkartes=postcard+PLURAL ?
      also:
        - X (T S V O / S V (T O))
        - X (S T O) V
      not: kolekcionējāt > kolekcionējat / kolekcionēsiet @tense-matches-time / kolekcionēja @verb-agrees
    past-habits.5:
      say: S [ mani=my ] vecāki=parent:vecāki+PLURAL | T [ agrāk=formerly ] | V nemēdza=not+tend+PAST@past-habit-with(nemēdza) | Vb aizslēgt=lock | O durvis=door .
      also:
        - (S T) V (Vb O) / (S T O) V Vb
        - S V T Vb O
    start-stop-become.1:
      say: S Mija=mia | V [ ir=AUXILIARY ] sākusi=start+PARTICIPLE@start-stop-with(sākt) | Vb iet=go | P uz=to sporta_zāli=gym .
      also:
        - P S V Vb
        - S (V P) Vb
      not: iet > gāja / gājusi / ies @verb-form-after(sākt,INFINITIVE)
    start-stop-become.2:
      say: X [ vai=QUESTION ] | S [ jūsu=your:jūsu ] meita=daughter | V [ ir=AUXILIARY ] pārstājusi=stop-doing+PARTICIPLE@start-stop-with(pārstāt) | T@detail-between-verbs naktīs=night+PLURAL+in | Vb klepot=cough ?
      also: X (S V Vb T / (S T) V Vb)
      not: klepot > klepo / klepoja / klepojusi @verb-form-after(pārstāt,INFINITIVE)
    start-stop-become.3:
      say: T pēc=after [ augstskolas=university:augstskola ] absolvēšanas=graduation | S Nīna=nina | V grib=want | Vb kļūt=become@become-with(kļūt) | C par=as:par@verb-takes-preposition(kļūt,par) pētnieci=researcher:pētniece .
      also:
        - S (T V) Vb C / S V Vb C T
        - S V Vb T C
      not: par pētnieci > pētniece / pētnieci @verb-takes-preposition(kļūt,par) / par pētniece @preposition-takes-case(par,ACCUSATIVE)
    start-stop-become.4:
      say: S [ es=i ] | V pārstāju=stop-doing+PAST@start-stop-with(pārstāt) | Vb skūties=shave , | L2 jo=because | V2 gribēju=want+i+PAST | O2 bārdu=beard .
      also:
        - Vb S V , L2 V2 O2 / V Vb , L2 S V2 O2
        - S Vb V , L2 V2 O2
    start-stop-become.5:
      say: S klimats=climate | P šajā=this reģionā=region+in | V kļūst=become@become-with(kļūt) | C sausāks=dry+COMPARATIVE .
      also:
        - P S V C / S V C P
        - P V C S / S V P C
    story.1:
      say: S Silvas_kungs=mr-silva | V mēdza=tend+PAST>HABITUAL | Vb dejot=dance | M ar=with sievu=wife | P pie=at>next-to strūklakas=fountain .
    story.2:
      say: L2 kad=when-link>after | S2 viņa=she | V2 nomira=die+PAST , | S viņš=he | V pārstāja=stop-doing+PAST | P@detail-between-verbs turp=there:turp | Vb iet=go | L3 un=and | V3 kļuva=become+PAST | C3 vientuļš=lonely .
      clauses: 3=main
    story.3:
      say: T kādu=some:kāds>one svētdienu=sunday | S Omars=omar | O viņu=he+ACCUSATIVE | P turp=there:turp | V aizved=take-somewhere:aizvest | L2 un=and | V2 sāk=start | V2b spēlēt=play-music | O2 viņas=her mīļāko=favorite dziesmu=song .
      clauses: 2=main
    story.4:
      say: S Omara=omar+GENITIVE mazā=small meita=daughter | V satver=grab | O Silvas_kunga=mr-silva+GENITIVE rokas=hand+PLURAL , | L2 un=and | S2 viņi=they | V2 dejo=dance .
      clauses: 2=main
    story.5:
      say: S mana=my sieva=wife | X@particle-after-focus(arī) arī=also | V mēdza=tend+PAST>HABITUAL | Vb kāpt=step-verb | P man=i+DATIVE>my uz=on kājām=foot+PLURAL !
  questions:
    - Kur Silvas kungs mēdza dejot ar sievu? | Pie strūklakas. | Uz tilta. | Savā dārzā.
    - Kas tagad dejo ar Silvas kungu? | Omara meita. | Omara sieva. | Omara māte.

the-news:
  title: Ziņas
  patterns:
    what-was-done:
      name: Kas ar kaut ko izdarīts
      shape:
        - S tika Vb+ts
        - S ir Vb+ts
      notes: passive-with(tikt) verb-agrees-gender
      forms:
        - tiek, tika, tiks
        - sabojāts, sabojāta
        - sabojāti, sabojātas
    people-in-general:
      name: Ko cilvēki parasti dara
      shape:
        - P V O
        - cilvēki V O
      notes: people-in-general-with(gatavo) left-unsaid
      forms: viņi svin → šeit svin
  sentences:
    what-was-done.1:
      say: S vecais=old+DEFINITE tilts=bridge | V tika=PASSIVE+PAST@passive-with(tikt) | Vb sabojāts=damage-verb+PARTICIPLE | M vētrā=storm+in .
      also: (S M) V Vb / M V Vb S / S V M Vb
      not: sabojāts > sabojāta @verb-agrees-gender / sabojāt / sabojāja @verb-form-after(tika,PARTICIPLE)
    what-was-done.2:
      say: T vakar=yesterday | P uz=on>at robežas=border | V@verb-before-new-subject [ tika=PASSIVE+PAST@passive-with(tikt) ] aizturēti=arrest+PARTICIPLE | S@new-subject-last divi=two vīrieši=man+PLURAL .
      also:
        - P T V S / (S T P) V / (S T) V P / S V (P T) / T V S P / (S P) V T
        - P V S T
        - divi vīrieši tika vakar aizturēti uz robežas.
      not: aizturēti > aizturēts @verb-agrees / aizturētas @verb-agrees-gender / aizturēt @verb-form-after(tika,PARTICIPLE)
    what-was-done.3:
      say: S bibliotēka=library | V tiks=PASSIVE+FUTURE@passive-with(tikt) | Vb atjaunota=rebuild+PARTICIPLE | T@focus-last nākamgad=next+year:nākamgad .
      also: (S T) V Vb / T V Vb S / S V T Vb
      not: tiks > tika @tense-matches-time / tikšu @verb-agrees / kļūs @passive-with(tikt)
    what-was-done.4:
      say: P [ kādā=some:kāds ] alā=cave+in | V@verb-before-new-subject [ ir=AUXILIARY ] atklāts=discover+PASSIVE@passive-with(ir_atklāts) | S@new-subject-last rets=rare zirneklis=spider .
      also:
        - S (V P)
        - P S V / V S P
    what-was-done.5:
      say: S [ mēs=we ] | V netikām=not+PASSIVE+PAST@passive-with(tikt) | Vb brīdināti=warn+PARTICIPLE | O par=about riskiem=risk+PLURAL .
      also: (S O) (V Vb) / S V O Vb
    people-in-general.1:
      say: P Indijā=india+in | V gatavo=cook+people@people-in-general-with(gatavo) | M ar=with daudzām=many:daudzi dažādām=different:dažāds garšvielām=spice+PLURAL .
      also:
        - M V P
        - P M V
      not: gatavo > gatavot / gatavošana / gatavots @people-in-general-with(gatavo)
    people-in-general.2:
      say: S cilvēki=people@people-in-general-with(cilvēki) | V izšķiež=waste | O milzīgu=huge daudzumu=amount pārtikas=food:pārtika+GENITIVE .
      also:
        - O S V
        - cilvēki izšķiež milzīgu pārtikas daudzumu.
    people-in-general.3:
      say: V nevajadzētu=not+should+one-general@people-in-general-with(nevajadzētu) | Vb ticēt=believe | O katram=every virsrakstam=headline+DATIVE .
      also: O (V Vb) / V O Vb / Vb O V
      not: nevajadzētu > viens nevajadzētu @word-not-needed(viens) / tas nevajadzētu @word-not-needed(tas) / cilvēki nevajadzētu @experiencer-case(DATIVE)
    people-in-general.4:
      say: M kā=how | P šeit=here | T parasti=normally | V svin=celebrate+people@people-in-general-with(svin) | O kāzas=wedding ?
      also:
        - M (T P V O / (P T O) V / T V O P)
        - M ((O T) V P / T V P O)
      not: svin > svinēšana / svinošs / svinēts @people-in-general-with(svin)
    people-in-general.5:
      say: P piekrastes=coastal ciemos=village+PLURAL+in | T parasti=generally | V ēd=eat+people@people-in-general-with(ēd) | O vairāk=more zivju=fish+PLURAL+GENITIVE .
      also:
        - T P V O / (O T) V P
        - piekrastes ciemos zivju parasti ēd vairāk.
    story.1:
      say: S cilvēki=people | T reti=rarely | V lasa=read | O Leo=leo nopietnos=serious rakstus=article+PLURAL par=about ekonomiku=economy .
    story.2:
      say: T kādu_dienu=one-day | S viņš=he | V uzkāpj=climb | P kokā=tree+in , | L2 lai=so-that | V2 izglābtu=rescue+CONDITIONAL | O2 papagaili=parrot , | L3 un=and | V3 nevar=not+can | V3b nokāpt=descend .
      clauses: 3=main
    story.3:
      say: S papagailis=parrot | V aizlido=fly:aizlidot | P mājās=home , | L2 bet=but | O2@topic-first Leo=leo | V2@verb-before-new-subject izglābj=rescue | S2@new-subject-last ugunsdzēsēji=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T nākamajā=next rītā=morning+in | S viņa=his fotogrāfija=photo | V tiek=PASSIVE | Vb nodrukāta=print:nodrukāt+PARTICIPLE | P visās=all>every avīzēs=newspaper+PLURAL+in .
    story.5:
      say: T pēc=after desmit=ten gadiem=year+PLURAL | S es=i | Tb beidzot=finally | V esmu=be | C slavenība=celebrity !
  questions:
    - Par ko ir Leo raksti? | Par ekonomiku. | Par savvaļas dzīvniekiem. | Par slaveniem cilvēkiem.
    - Kas notiek ar papagaili? | Tas aizlido mājās. | To noķer ugunsdzēsēji. | Tas paliek kokā.

guessing:
  title: Minējumi
  patterns:
    what-may-be:
      name: Kas varētu būt
      shape:
        - S varētu Vb P
        - varbūt S V
      notes: possibility-with(varētu) verb-form-after(varētu,INFINITIVE)
    must-or-seems:
      name: Kas noteikti ir vai tikai šķiet
      shape:
        - S noteikti V C
        - E jābūt C
        - S šķiet C
      notes: deduction-with(noteikti) seeming-with(šķist)
  sentences:
    what-may-be.1:
      say: S atslēgas=key+PLURAL | V varētu=may+CONDITIONAL@possibility-with(varētu) | Vb būt=be | P tavā=your mugursomā=backpack+in .
      also:
        - P V Vb S
        - P S V Vb
      not: būt > ir / būs / būtu @verb-form-after(varētu,INFINITIVE)
    what-may-be.2:
      say: E jums=you:jūs+POLITE+DATIVE | V varētu=may+CONDITIONAL@possibility-with(varētu) | Vb būt=be>have | S viegla=mild infekcija=infection .
      also: S E V Vb
      not: jums > jūs / jūsu / jūsos @experiencer-case(DATIVE)
    what-may-be.3:
      say: T šovakar=tonight | V varētu=may+CONDITIONAL@possibility-with(varētu) | Vb būt=exist | S@existing-thing-after-verb sniegputenis=snowstorm .
      also:
        - S V Vb T / V Vb S T
        - (S T) V Vb
      not: būt > ir / būs / būtu @verb-form-after(varētu,INFINITIVE)
    what-may-be.4:
      say: V neēdiet=not+eat+IMPERATIVE | O tās=that+PLURAL sēnes=mushroom+PLURAL , | L2 [ jo=because ] | S2 [ tās=they:tās ] | V2 var=may@possibility-with(var) | V2b būt=be | C2 indīgas=poisonous .
      also: O V , L2 S2 V2 V2b C2
    what-may-be.5:
      say: X varbūt=perhaps>may@possibility-with(varbūt) | S [ mēs=we ] | V nesasniegsim=not+reach+FUTURE | O ostu=harbor | T@focus-last pirms=before saulrieta=sunset .
      also: (X S) (V O T) / T (X S) (V O) / O (X S) (V T) / S (O T) X V / S T X V O
    must-or-seems.1:
      say: S [ jūs=you:jūs+POLITE ] | X noteikti=must-deduction@deduction-with(noteikti) | V esat=be | C ļoti=very lepna=proud | M par=about>of [ savu=own:savs>your ] meitu=daughter .
      also:
        - (X S V / S V X) C M / (M S) X V C
        - S X (M V) C
    must-or-seems.2:
      say: S Novākas_kundze=ms-novak | V šķiet=seem@seeming-with(šķist) | C apmierināta=satisfied | M ar=with manu=my progresu=progress .
      also: (S M) V C / S V M C / V , S C M
      not: šķiet > šķist / šķietu / šķietat @verb-agrees
    must-or-seems.3:
      say: P šajos=this+PLURAL aprēķinos=calculation+PLURAL+in | X [ noteikti=must-deduction ] | V jābūt=must+exist>must-deduction+exist@deduction-with(jābūt) | S@new-subject-last kļūdai=mistake+DATIVE@verb-takes-case(jābūt,DATIVE) .
      also: X P V S / (S X) V P / X V S P / P S X V
      not: kļūdai > kļūda / kļūdu / kļūdā @verb-takes-case(jābūt,DATIVE)
    must-or-seems.4:
      say: S cenas=price+PLURAL | P šajā=this viesnīcā=hotel+in | V šķiet=seem@seeming-with(šķist) | C saprātīgas=reasonable .
      also: P S V C / S V C P / V , (S P) C
      not: saprātīgas > saprātīgi / saprātīgs / saprātīgām @adjective-agrees
    must-or-seems.5:
      say: S šī=this rokassprādze=bracelet | V ir=be | C ļoti=very lēta=cheap , | L2 tātad=so:tātad | S2 [ tā=it ] | X2 noteikti=must-deduction@deduction-with(noteikti) | V2 [ ir=be ] | C2 viltota=fake .
      clauses: 2=main
      also:
        - S V C , L2 (X2 S2 V2 / S2 V2 X2) C2
        - šī ir ļoti lēta rokassprādze, tātad tā noteikti ir viltota.
    story.1:
      say: S Sāra=sara | V pārnāk=come:pārnākt | P mājās=home | L2 un=and | P2 uz=on galda=table | V2 atrod=find | O2 dīvainu=strange melnu=black priekšmetu=object .
      clauses: 2=main
    story.2:
      say: S viņa=she | V domā=think , | L2 ka=that-clause | S2 tas=it | V2 varētu=may+CONDITIONAL | V2b būt=be | C2 akmens=rock | M2 Omara=omar+GENITIVE stundai=lesson+for par=about vulkāniem=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S tas=that>this | X noteikti=must-deduction | V ir=be | C miljonu=million gadu=year+PLURAL vecs=old !
    story.4:
      say: S Omars=omar | V šķiet=seem | C samulsis=embarrassed | L2 un=and | M2@manner-before-verb klusi=quietly | V2 uzliek=put:uzlikt | P2 uz=on tā=it | O2 svecīti=candle:svecīte .
      clauses: 2=main
    story.5:
      say: S Sāra=sara | O viņu=he+ACCUSATIVE | V noskūpsta=kiss | L2 un=and | M2@manner-before-verb drosmīgi=bravely | V2 apēd=eat:apēst | O2 gabalu=piece savas=own:savs>her dzimšanas_dienas=birthday kūkas=cake+GENITIVE .
      clauses: 2=main
  questions:
    - Par ko Sāra notur šo priekšmetu? | Par akmeni. | Par cepuri. | Par rotaļlietu.
    - Kas šis priekšmets ir patiesībā? | Kūka. | Lampa. | Maizes klaips.

obstacles:
  title: Šķēršļi
  patterns:
    too-or-enough:
      name: Par daudz vai pietiekami
      shape:
        - S V pārāk C
        - S V pietiekami C , lai V+tu
      notes: too-much-with(pārāk) enough-with(pietiekami) verb-form-after(lai,CONDITIONAL)
    against-expectation:
      name: Tomēr tā ir
      shape:
        - lai gan S V , S V
        - S V , lai gan S V
      notes: although-with(lai_gan)
  sentences:
    too-or-enough.1:
      say: S šī=this iela=street | V ir=be | C pārāk=too@too-much-with(pārāk) šaura=narrow | M autobusam=bus+for .
      also: (S M) V C / S V M C
      not: pārāk šaura > šaura pārāk @word-before-word(pārāk,šaura) / pārāk daudz šaura @word-not-needed(daudz) / pārāk šaurs @adjective-agrees
    too-or-enough.2:
      say: S nazis=knife | V nav=not+be | C pietiekami=enough@enough-with(pietiekami) ass=sharp , | L2 lai=so-that | V2 sagrieztu=cut:sagriezt+CONDITIONAL | O2 ananasu=pineapple .
      also: L2 V2 O2 , S V C / S V C , L2 O2 V2
      not: sagrieztu > sagriezt / sagriezīs / sagrieza @verb-form-after(lai,CONDITIONAL)
    too-or-enough.3:
      say: E man=i+DATIVE | V nepietiek=not+suffice>not+have+enough@enough-with(pietikt) | S pacietības=patience+GENITIVE , | L2 lai=so-that | V2 spēlētu=play+CONDITIONAL | O2 šahu=chess .
      also:
        - L2 V2 O2 , E (V S) / (E S) V , L2 V2 O2
        - E V S , L2 O2 V2
      not: pacietības > pacietību / pacietībai / pacietībā @verb-takes-case(pietikt,GENITIVE)
    too-or-enough.4:
      say: P okeānā=ocean+in | V ir=exist | S@existing-thing-after-verb pārāk=too@too-much-with(pārāk_daudz) daudz=much plastmasas=plastic+GENITIVE .
      also:
        - S V P
        - plastmasas okeānā ir pārāk daudz.
        - okeānā plastmasas ir pārāk daudz.
        - V S P
    too-or-enough.5:
      say: X [ vai=QUESTION ] | S [ jūsu=your:jūsu+POLITE ] dēls=son | V ir=be | C pietiekami=enough@enough-with(pietiekami) liels=big>old , | L2 lai=so-that | V2 ceļotu=travel+CONDITIONAL | M2 viens=alone ?
      also: X S V C , L2 M2 V2
    against-expectation.1:
      say: L2 lai_gan=although@although-with(lai_gan) | S2 taka=path | V2 bija=be+PAST | C2 stāva=steep , | S [ mēs=we ] | V sasniedzām=reach+PAST | O virsotni=top .
      also:
        - L2 S2 V2 C2 , (S O) V / (S (V O) / O S V) , L2 S2 V2 C2
        - S , L2 S2 V2 C2 , (V O)
      not: lai_gan > par_spīti / neskatoties / gan_lai @although-with(lai_gan)
    against-expectation.2:
      say: L2 lai_gan=although@although-with(lai_gan) | S2 viņa=she | V2 ir=be | C2 talantīga=talented , | E viņai=she+DATIVE | V nav=not+be>not+have | S lielas=great-degree>much pašpārliecības=confidence+GENITIVE .
      also:
        - (E V S / S E V) , L2 S2 V2 C2 / L2 S2 V2 C2 , (S E) V
        - E V S , L2 V2 C2 / L2 V2 C2 , E V S ~S2
        - E S V , L2 S2 V2 C2 / E , L2 S2 V2 C2 , V S
    against-expectation.3:
      say: S [ es=i ] | V mīlu=love | O savu=own:savs>my profesiju=profession , | L2 lai_gan=although@although-with(lai_gan) | S2 tā=it | T2 bieži=often | V2 rada=create:radīt>be | O2 stresu=stress>stressful .
      also:
        - S (V O) , L2 (S2 T2) V2 O2 / L2 (S2 T2) V2 O2 , S (V O)
        - O S V , L2 (S2 T2) V2 O2 / L2 (S2 T2) V2 O2 , O S V
      not: lai_gan > par_spīti / neskatoties / gan_lai @although-with(lai_gan)
    against-expectation.4:
      say: L2 lai_gan=although@although-with(lai_gan) | S2 viņi=they | T2 bieži=often | V2 strīdas=argue , | S [ viņi=they ] | V ciena=respect-verb | O viens_otru=each-other .
      also:
        - L2 S2 (T2 V2) , S (V O) / S2 (V O) , L2 S (T2 V2) / L2 T2 V2 , S2 (V O)
        - S2 , L2 T2 V2 , (V O)
    against-expectation.5:
      say: S viņš=he | O mani=i+ACCUSATIVE | V atpazina=recognize+PAST , | L2 lai_gan=although@although-with(lai_gan) | E2 man=i+DATIVE | P2 [ galvā=head+in>wear ] | V2 bija=be+PAST>wear | S2 ķivere=helmet .
      also: S (O V) , L2 (E2 (P2 V2) S2 / P2 E2 V2 S2 / E2 V2 S2 P2) / L2 (E2 (P2 V2) S2 / P2 E2 V2 S2 / E2 V2 S2 P2) , S (O V)
      not: lai_gan > par_spīti / pat / gan_lai @although-with(lai_gan)
    story.1:
      say: S Toma=tom+GENITIVE restorāns=restaurant | V ir=be | C pārāk=too mazs=small | M Nīnas=nina+GENITIVE dzimšanas_dienas=birthday ballītei=party+for .
    story.2:
      say: L2 lai_gan=although | S2 ēdiena=food+GENITIVE | V2 pietiek=suffice>have+enough | R2 visiem=everyone+DATIVE , | E viņam=he+DATIVE | V ir=be>have | S tikai=only divpadsmit=twelve krēslu=chair+PLURAL .
    story.3:
      say: L2 lai_gan=although | S2 Silvas_kungs=mr-silva | V2 ienīst=hate | O2 skaļu=loud mūziku=music , | S viņš=he | M dāsni=generously | V piedāvā=offer | O savu=own:savs>his dārzu=garden .
    story.4:
      say: T pusnaktī=midnight+at | S studenti=student+PLURAL | V ir=be | C pārāk=too noguruši=tired , | L2 lai=so-that | V2 dejotu=dance+CONDITIONAL , | L3 un=and | S3 mūzika=music | V3 apklust=stop:apklust .
      clauses: 3=main
    story.5:
      say: O@fragment-alone tikai=only vēl=more:vēl vienu=one dziesmu=song , | X lūdzu=please , | L2 un=and | M2@fragment-alone mazliet=a-little skaļāk=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Kā Tomam nepietiek? | Krēslu. | Ēdiena. | Šķīvju.
    - Kurš pusnaktī grib vēl mūziku? | Silvas kungs. | Nīna. | Studenti.
