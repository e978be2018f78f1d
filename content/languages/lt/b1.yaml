people-and-things:
  title: Žmonės ir daiktai
  patterns:
    one-who-does:
      name: Apibūdinimas pagal tai, ką kas veikia
      shape:
        - S V O , kuris V O
        - S , kuri V P , V C
      notes: relative-with(kuris) relative-word-form relative-after-noun
      forms:
        - vyras, moteris → kuris, kuri
        - vyrai, moterys → kurie, kurios
    thing-acted-on:
      name: Apibūdinimas pagal tai, kas kam daroma
      shape:
        - S V O , kurį V S
        - S , kurį V S , V C
      notes: relative-word-form object-case(ACCUSATIVE) relative-word-first
      forms:
        - kuris, kuri → kurį, kurią
        - kurie, kurios → kuriuos, kurias
  sentences:
    one-who-does.1:
      say: S [ aš=i ] | V pažįstu=know-person | O mechaniką=mechanic , | S2 kuris=RELATIVE@relative-word-form | V2 taiso=repair | O2 senus=old motociklus=motorcycle+PLURAL .
      clauses: 2=in-O
      also: (S V) O , S2 (V2 O2)
      not: kuris > kurį / kuri @relative-word-form / kas @word-for-this-sense(kuris,kas)
    one-who-does.2:
      say: S moteris=woman , | S2 kuri=RELATIVE+FEMININE@relative-word-form | V2 gyvena=live | P2 viršuje=upstairs , | V [ yra=be ] | C architektė=architect:architektė .
      clauses: 2=in-S
      also: S , S2 P2 V2 , V C / C V S , S2 V2 P2
      not: kuri > kuris / kurią @relative-word-form / kas @word-for-this-sense(kuri,kas)
    one-who-does.3:
      say: X [ ar=QUESTION ] | S tai=this:tai | C [ tas=that ] keltas=ferry , | S2 kuris=RELATIVE@relative-with(kuris) | V2 plaukia=sail>go | P2 į=to salą=island ?
      clauses: 2=in-C
      also: X S C , S2 P2 V2
    one-who-does.4:
      say: E [ mums=we+DATIVE ] | V reikia=need | O savanorių=volunteer+PLURAL , | S2 kurie=RELATIVE+PLURAL@relative-word-form | M2 laisvai=fluently | V2 kalba=speak | M2b dviem=two kalbomis=language+INSTRUMENTAL .
      clauses: 2=in-O
      also:
        - (E V) O , S2 (M2 V2 M2b)
        - O , S2 (M2 V2 M2b) , E V
      not: kurie > kurių / kuris / kuriuos @relative-word-form
    one-who-does.5:
      say: S [ mano=my ] kaimynai=neighbor+PLURAL | V turi=have | O šuniuką=puppy , | S2 kuris=RELATIVE@relative-word-form | V2 loja=bark | T2 visą=all naktį=night .
      clauses: 2=in-O
      also: S V O , S2 T2 V2
      not: kuris > kurį / kuri / kurio @relative-word-form
    thing-acted-on.1:
      say: S pyragas=pie , | O2 kurį=RELATIVE+ACCUSATIVE@relative-word-form | V2 iškepė=bake | S2 Tomas=tom , | V [ yra=be ] | C gardus=delicious .
      clauses: 2=in-S
      also: S , O2 S2 V2 , V C / C V S , O2 (S2 V2)
      not: kurį > kuris / kurią / kurio @relative-word-form
    thing-acted-on.2:
      say: S [ aš=i ] | V negaliu=not+can | Vb atidaryti=open | O dokumento=document , | O2 kurį=RELATIVE+ACCUSATIVE@relative-word-form | S2 [ jūs=you:jūs ] | V2 atsiuntėte=send:atsiųsti .
      clauses: 2=in-O
      also: S V Vb O , O2 V2 S2 / O , O2 S2 V2 , S (V Vb)
      not: kurį > kurio / kuris / kurią @relative-word-form
    thing-acted-on.3:
      say: S Sara=sara | V nešioja=wear:nešioti | O vėrinį=necklace , | O2 kurį=RELATIVE+ACCUSATIVE@relative-word-form | R2 [ jai=she+DATIVE ] | V2@verb-before-new-subject padovanojo=give:padovanoti | S2 Omaras=omar .
      clauses: 2=in-O
      also: S V O , O2 (R2 V2 S2)
    thing-acted-on.4:
      say: S buhalteris=accountant , | O2 kurį=RELATIVE+ACCUSATIVE@relative-word-form | S2 [ mes=we ] | V2 pasamdėme=hire , | V [ yra=be ] | C labai=very patikimas=reliable .
      clauses: 2=in-S
      also:
        - S , O2 V2 S2 , V C
        - C V S , O2 S2 V2
      not: kurį > kuris / kuriam @relative-word-form / kad @word-for-this-sense(kurį,kad)
    thing-acted-on.5:
      say: P kur=where | V [ yra=be ] | S suvenyrai=souvenir+PLURAL , | O2 kuriuos=RELATIVE+PLURAL+ACCUSATIVE@relative-word-form | S2 [ tu=you ] | V2 nupirkai=buy:nupirkti ?
      clauses: 2=in-S
      also: P V S , O2 V2 S2
      not: kuriuos > kurie / kurias / kurį @relative-word-form
    story.1:
      say: S Mija=mia | V neranda=not+find | O pirštinių=glove , | O2 kurias=RELATIVE | V2 nusimezgė=knit:nusimegzti | T2 praėjusią=last-previous žiemą=winter .
      clauses: 2=in-O
    story.2:
      say: S ji=she | V paklausia=ask | O pono_Silvos=mr-silva – | Ob kaimyno=neighbor , | S2 kuris=RELATIVE | O2 viską=everything | V2 pastebi=notice .
      clauses: 2=in-Ob
    story.3:
      say: V pažįstu=know-person+i | O vagilę=thief:vagilė , | S2 kuri=RELATIVE | V2 vagia=steal | O2 minkštus=soft , šiltus=warm daiktus=thing .
      clauses: 2=in-O
    story.4:
      say: P jo=his rūsyje=basement+in | Pb ant=on pirštinių=glove | V@verb-before-new-subject miega=sleep | S@new-subject-last trys=three mažyčiai=tiny kačiukai=kitten .
    story.5:
      say: S Mija=mia | V atleidžia=forgive | R jų=their mamai=mother | L2 ir=and | V2 atneša=bring | R2 jai=she | O2 dar=more:dar ir=also:ir šaliką=scarf .
      clauses: 2=main
  questions:
    - Kur yra pirštinės? | Rūsyje. | Sode. | Po lova.
    - Ką Mija atneša kačiukų mamai? | Šaliką. | Pieno. | Pagalvę.

arrangements:
  title: Susitarimai
  patterns:
    real-condition:
      name: Kas bus, jei…
      shape:
        - jei S V+s , S V+s
        - S V , jei S V+s
      notes: condition-with(jei) tense-matches-time
      forms:
        - lyja → jei lis
        - gauna → jei gaus
    exception-or-requirement:
      name: Vienintelė išimtis ar sąlyga
      shape:
        - S V , nebent S V
        - S V , jei tik S V
      notes: unless-with(nebent) provided-with(jei_tik)
  sentences:
    real-condition.1:
      say: L2 jei=if@condition-with(jei) | T2 rytoj=tomorrow | V2 lis=rain-verb+FUTURE , | S [ mes=we ] | V atšauksime=cancel+FUTURE | O iškylą=picnic .
      also: (L2 (T2 V2) / T2 , L2 V2) , (S (V O) / O S V) / (S (V O) / O S V) , L2 (T2 V2)
      not: jei rytoj lis > jei rytoj lijo @tense-matches-time / ar rytoj lis @word-for-this-sense(jei,ar) / jei rytoj lyti @form-needed(FUTURE)
    real-condition.2:
      say: L2 jei=if@condition-with(jei) | V2 užsiregistruosite=register+you+FUTURE | T2 šiandien=today , | V gausite=get+you+FUTURE | O nuolaidą=discount .
      also: L2 (V2 T2) , (V O) / (V O) , L2 (V2 T2)
      not: jei užsiregistruosite > ar užsiregistruosite @word-for-this-sense(jei,ar) / jei užsiregistruosi @form-matches-listener / jei užsiregistruoti @verb-agrees
    real-condition.3:
      say: T iškart=immediately | V paskambinkite=call:paskambinti+IMPERATIVE | R [ man=i ] , | L2 jei=if@condition-with(jei) | S2 skausmas=pain | V2 sustiprės=grow:sustiprėti+FUTURE>become+bad .
      also: (T V R) , L2 (S2 V2) / L2 (S2 V2) , (T V R)
    real-condition.4:
      say: L2 jei=if@condition-with(jei) | S2 Leo=leo | V2 gaus=get+FUTURE | O2 vizą=visa , | S [ jis=he ] | V skris=fly+FUTURE | P į=to Indiją=india .
      also:
        - L2 S2 (V2 O2) , S (V P) / S2 (V P) , L2 S (V2 O2) / L2 V2 O2 , S2 V P / S2 , L2 V2 O2 , V P / P S2 V , L2 V2 O2
        - L2 S (V2 O2) , S2 V P
        - L2 S2 (V2 O2) , P S V
      not: jei Leo gaus > ar Leo gaus @word-for-this-sense(jei,ar) / jei Leo gauti / jei Leo gausi @verb-agrees
    real-condition.5:
      say: X [ ar=QUESTION ] | V galėsiu=can+i+FUTURE | Vb atgauti=get:atgauti | O pinigus=money>refund , | L2 jei=if@condition-with(jei) | S2 basutės=sandal+PLURAL | V2 netiks=not+fit+FUTURE ?
      also: X (V (Vb O) / O V Vb) , L2 (S2 V2) / L2 (S2 V2) , X (V (Vb O) / O V Vb)
    exception-or-requirement.1:
      say: S [ aš=i ] | R [ tau=you ] | V neskambinsiu=not+call+FUTURE , | L2 nebent=unless@unless-with(nebent) | S2 reikalas=matter>it | V2 bus=be+FUTURE | C2 skubus=urgent .
      also: (S (R V) / R S V) , L2 (S2 (V2 C2) / V2 C2 S2)
      not: nebent > išskyrus / be / negu @unless-with(nebent)
    exception-or-requirement.2:
      say: S [ tu=you ] | V gali=may-allowed | Vb pasiskolinti=borrow | O mano=my furgoną=van , | L2 jei=if>as-long-as@provided-with(jei_tik) [ tik=only ] | V2 vairuosi=drive+you+FUTURE | M2@focus-last atsargiai=carefully .
      also:
        - (S V Vb O / (S O) V Vb) , L2 (V2 M2) / L2 (V2 M2) , S V Vb O / V Vb O , L2 S (V2 M2) / L2 S (V2 M2) , V Vb O
        - S V O Vb , L2 (V2 M2) / L2 (V2 M2) , (S V O Vb / (S O) V Vb)
    exception-or-requirement.3:
      say: S [ mes=we ] | V negausime=not+get+FUTURE | O staliuko=table:staliukas , | L2 jei=if>unless@condition-with(jei) | V2 neturėsime=not+have+we+FUTURE | O2 rezervacijos=reservation .
      also:
        - (S (V O) / O S V) , L2 (V2 O2) / L2 (V2 O2) , S (V O) / L2 S V2 O2 , (V O) / (V O) , L2 S V2 O2
        - L2 (V2 O2) , O S V
      not: jei neturėsime > ar neturėsime @word-for-this-sense(jei,ar) / jei neturėti @verb-agrees / be neturėsime @condition-with(jei)
    exception-or-requirement.4:
      say: V@verb-before-new-subject tiks=fit+FUTURE>fine-acceptable | S@new-subject-last bet_kokie=any svečių_namai=hostel , | L2 jei=if>as-long-as@provided-with(jei_tik) [ tik=only ] | S2 [ jie=they>it ] | V2 bus=be+FUTURE | C2 švarūs=clean .
      also:
        - (V S) , L2 S2 (V2 C2) / L2 S2 V2 C2 , (V S)
        - S , L2 S2 V2 C2 , V
        - L2 S2 C2 V2 , (V S)
    exception-or-requirement.5:
      say: S orkestras=orchestra | V gros=play-music+FUTURE | P lauke=outdoors , | L2 nebent=unless@unless-with(nebent) | V2 kiltų=arise+CONDITIONAL>exist | S2@new-subject-last audra=storm .
      also:
        - S (V P) , L2 (V2 S2)
        - P (V S) , L2 (V2 S2)
      not: nebent > išskyrus / be / negu @unless-with(nebent)
    story.1:
      say: L2 jei=if | T2 šeštadienį=saturday | V2 prižiūrėsi_vaiką=babysit+you , | V pagaminsiu=cook:pagaminti+i | R tau=you | O vakarienę=dinner .
    story.2:
      say: S Nina=nina | V dvejoja=hesitate , | L2 nes=because | T2 vis_dar=still | V2 prisimena=remember | O2 siaubingą=horrible jo=his kopūstų=cabbage sriubą=soup .
    story.3:
      say: L2 jei=if>unless | V2 nepadėsi=not+help+you , | S mes=we>i su=with>and Sara=sara | V praleisime=miss-event | O džiazo=jazz koncertą=concert .
    story.4:
      say: V ateisiu=come+i , | L2 jei_tik=as-long-as | V2 pažadėsi=promise+you | O2 nieko=nothing | V2b negaminti=not+cook !
    story.5:
      say: T šeštadienį=saturday | S Omaras=omar | V užsako=order | O picą=pizza , | L2 o=and:o | S2 jo=his dukra=daughter | M2 nuoširdžiai=warmly | V2 dėkoja=thank | R2 Ninai=nina .
      clauses: 2=main
  questions:
    - Kur nori eiti Omaras ir Sara? | Į koncertą. | Į vestuves. | Į restoraną.
    - Ką Omaras turi pažadėti? | Negaminti. | Nevėluoti. | Nedainuoti.

what-happened:
  title: Kas nutiko
  patterns:
    background-and-event:
      name: Kas vyko, kai kažkas nutiko
      shape:
        - S V O , kai V S
        - kol S V , S V
      notes: background-and-event(lyginau,suskambėjo) imperfective-for-ongoing perfective-for-whole
      forms:
        - skambėjo → suskambėjo
        - kai žaidė → žaisdamas, žaisdama
    before-after-doing:
      name: Veiksmas prieš kitą ar po kito
      shape:
        - prieš V+damas O , S V
        - V+ęs O , S V
      notes: before-with(prieš) after-with(-ęs) shared-subject verb-agrees-gender
      forms:
        - eiti → prieš eidamas, eidama, eidami, eidamos
        - išsikrovė → išsikrovęs, išsikrovusi, išsikrovę
  sentences:
    background-and-event.1:
      say: S [ aš=i ] | V lyginau=iron-verb+IMPERFECTIVE@background-and-event(lyginau,suskambėjo) | O marškinius=shirt , | L2 kai=when-link | V2@verb-before-new-subject suskambėjo=ring-verb+PERFECTIVE | S2@new-subject-last telefonas=phone .
      also:
        - S (V O) , L2 (V2 S2) / L2 (V2 S2) , S (V O)
        - L2 S (V O) , (V2 S2) / (V2 S2) , L2 S (V O)
      not: lyginau > lyginsiu @tense-matches-time / buvau lyginau / buvau lyginti @word-not-needed(buvau)
    background-and-event.2:
      say: S Nina=nina | V susižeidė=hurt-injure+PERFECTIVE | O riešą=wrist | V2 žaisdama=play+while+CONVERB@background-and-event(žaisdama,susižeidė) | O2 tenisą=tennis .
      also: S (V O V2-O2) / V2 O2 S (V O) / O S V V2 O2
      not: žaisdama > žaisdamas / žaisdami @verb-agrees-gender / žaidžiant @word-for-this-sense(žaisdama,žaidžiant)
    background-and-event.3:
      say: S [ mes=we ] | V važiavome=go:važiuoti+IMPERFECTIVE>cross@background-and-event(važiavome,užgeso) | P per=across tiltą=bridge , | L2 kai=when-link | V2@verb-before-new-subject užgeso=stop:užgesti | S2@new-subject-last variklis=engine .
      also:
        - S (V P) , L2 (V2 S2) / L2 (V2 S2) , S (V P) / L2 S (V P) , (V2 S2)
        - (V2 S2) , L2 S (V P)
    background-and-event.4:
      say: L2 kol=while | S2 visi=everyone | V2 miegojo=sleep+IMPERFECTIVE@background-and-event(miegojo,įėjo) , | P į=into namą=house | V@verb-before-new-subject įėjo=enter+PERFECTIVE | S@new-subject-last įsilaužėlis=burglar .
      also:
        - L2 S2 V2 , (P V S) / (P (V S) / S (V P)) , L2 S2 V2 / S , L2 S2 V2 , V P
        - L2 V2 S2 , (P V S / S V P)
      not: miegojo > miega / miegos @tense-matches-time / buvo miegoti @word-not-needed(buvo)
    background-and-event.5:
      say: O ką=what | S [ jūs=you:jūs ] | V veikėte=do:veikti+IMPERFECTIVE@background-and-event(veikėte,išgirdote) , | L2 kai=when-link | V2 išgirdote=hear:išgirsti+you+PERFECTIVE | O2 sprogimą=explosion ?
      also: O (S V) , L2 (V2 O2) / L2 (V2 O2) , O S V / O V , L2 S V2 O2 / L2 S V2 O2 , O V
      not: išgirdote > išgirstate / išgirsite @tense-matches-time / išgirsti @verb-agrees
    before-after-doing.1:
      say: L2 prieš=before@before-with(prieš) | V2 liesdamas=touch+CONVERB@shared-subject | O2 žaizdą=wound | V nusiplauk=wash:nusiplauti+IMPERATIVE | O rankas=hand+PLURAL .
      also:
        - L2 V2 O2 O V / (V O) L2 V2 O2
        - L2 O2 V2 (V O) / O L2 V2 O2 V
      not: liesdamas > lieti / liesti @verb-form-after(prieš,CONVERB) / liesdama @form-matches-listener
    before-after-doing.2:
      say: V2 išsikrovusi=unpack+after+PARTICIPLE@after-with(išsikrovusi) | O2 lagaminą=suitcase , | S Mija=mia | T trumpam=short:trumpam | V prigulė=nap:prigulti .
      also: (V2 O2) , S (T V) / S , V2 O2 , (T V) / S (T V) V2 O2
      not: išsikrovusi > išsikrovęs @verb-agrees-gender / po išsikrauti / po išsikrovusi @word-not-needed(po)
    before-after-doing.3:
      say: L2 prieš=before@before-with(prieš) | V2 eidamas=go+CONVERB@shared-subject | V2b žvejoti=fish-verb | S [ aš=i ] | T visada=always | V patikrinu=check | O prognozę=forecast .
      also: (L2-V2-V2b S T) (V O) / (S T) (V O) L2 V2 V2b / O S T V L2 V2 V2b
      not: eidamas > einu / eiti @verb-form-after(prieš,CONVERB) / eidama @form-matches-speaker
    before-after-doing.4:
      say: L2 kai=when-link>after | S2 sviestas=butter | V2 ištirps=melt+FUTURE@perfective-for-whole , | V sudėk=add:sudėti+IMPERATIVE | O kitus=other ingredientus=ingredient+PLURAL .
      also: L2 (S2 V2) , (V O) / (V O) , L2 (S2 V2)
    before-after-doing.5:
      say: S jie=they | V aptarė=discuss | O sutartį=agreement | L2 prieš=before@before-with(prieš) | O2 [ ją=it:ji ] | V2 pasirašydami=sign+CONVERB@shared-subject .
      also:
        - (S (V O) / O S V) L2 (O2 V2) / (S L2-O2-V2) (V O) / (S L2-V2-O) (O2 V)
        - (S L2-V2-O2) (V O) / (S O) L2 O2 V2 V / L2 O2 V2 O S V
      not: pasirašydami > pasirašė / pasirašyti @verb-form-after(prieš,CONVERB) / pasirašydamas @plural-form
    story.1:
      say: S Leo=leo | M su=with Mija=mia | V laukė=wait | P oro_uoste=airport+in , | L2 kai=when-link | V2 pastebėjo=notice | O2 problemą=problem .
    story.2:
      say: L2 prieš=before | V2 išeidamas=leave+CONVERB | P2 iš=from namų=home | V padėjau=put+i | O pasą=passport | P į=into saugią=safe vietą=place , | L3 bet=but | P3 kur=where ?
      clauses: 3=main
    story.3:
      say: V2 iškračiusi=search-through+after+PARTICIPLE | O2 visą=all jo=his bagažą=luggage , | S Mija=mia | V atsiduso=sigh | L3 ir=and | V3 atsisėdo=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | T jau=already | V kvietė=call:kviesti | O taksi=taxi , | L2 kai=when-link | S2 ji=she | M2 staiga=suddenly | V2 sukikeno=giggle:sukikenti .
    story.5:
      say: L o=and:o | O ką=what | V laikai=hold+you | P kitoje=other rankoje=hand+in ?
  questions:
    - Kur buvo pasas? | Leo rankoje. | Leo bagaže. | Leo namuose.
    - Ką Leo darė, kai Mija sukikeno? | Kvietė taksi. | Pirko bilietą. | Atidarinėjo lagaminą.

goals:
  title: Tikslai
  patterns:
    own-purpose:
      name: Kokiu tikslu ką nors darote
      shape:
        - S V O , kad V+tų O
        - S V P V+ti O
      notes: purpose-with(kad) verb-form-after(kad,CONDITIONAL) verb-agrees
      forms:
        - gauti → kad gaučiau, gautum, gautų
        - gauti → kad gautume, gautumėte
        - pažiūrėti saulėtekį → užlipome pažiūrėti saulėtekio
    purpose-for-others:
      name: Kai ką nors darote dėl kitų
      shape: S V O , kad S V+tų
      notes: purpose-for-other-with(kad) verb-form-after(kad,CONDITIONAL)
      forms:
        - gali → kad galėtų
        - negirdi → kad negirdėtų
  sentences:
    own-purpose.1:
      say: S Tomas=tom | V taupo=save-money | O [ pinigus=money ] , | L2 kad=so-that@purpose-with(kad) | V2 atidarytų=open+CONDITIONAL | O2 restoraną=restaurant .
      also:
        - (S (V O) / O S V) , L2 (V2 O2) / L2 V2 O2 , S (V O)
        - S , L2 V2 O2 , V O
      not: atidarytų > atidaryti / atidaro / atidarė @verb-form-after(kad,CONDITIONAL)
    own-purpose.2:
      say: S [ aš=i ] | V užsiimu=do:užsiimti | O joga=yoga+INSTRUMENTAL , | L2 kad=so-that@purpose-with(kad) | V2 sumažinčiau=reduce+i+CONDITIONAL | O2 stresą=stress .
      also:
        - (S (V O) / O S V) , L2 (V2 O2) / L2 V2 O2 , S (V O)
        - S , L2 V2 O2 , V O
      not: sumažinčiau > sumažinti / sumažinu / sumažinau @verb-form-after(kad,CONDITIONAL)
    own-purpose.3:
      say: S Nina=nina | M stropiai=hard-adv | V mokosi=study:mokytis , | L2 kad=so-that@purpose-with(kad) | V2 gautų=get+CONDITIONAL | O2 stipendiją=scholarship .
      also: S (M V) , L2 (V2 O2) / L2 V2 O2 , S (M V) / S , L2 V2 O2 , M V
      not: gautų > gauti / gauna @verb-form-after(kad,CONDITIONAL) / gaučiau @verb-agrees
    own-purpose.4:
      say: S [ mes=we ] | V užlipome=climb:užlipti | P ant=on kalvos=hill | V2 pažiūrėti=watch:pažiūrėti+so-that+INFINITIVE@purpose-with(pažiūrėti) | O2 saulėtekio=sunrise+GENITIVE@form-needed(GENITIVE) .
      also:
        - (S (V P) / P S V) (V2 O2) / (V2 O2) S V P
        - S V V2 O2 P
    own-purpose.5:
      say: V2 norėdami=want+CONVERB>so-that@purpose-with(norėdami) | V2b patvirtinti=confirm | O2 mokėjimą=payment , | V paspauskite=press+IMPERATIVE | O žalią=green mygtuką=button .
      also: V2 (V2b O2) , (V O) / V O , V2 (V2b O2)
    purpose-for-others.1:
      say: V kalbėkite=speak+IMPERATIVE | M@focus-last lėtai=slowly , | L2 kad=so-that@purpose-for-other-with(kad) | S2 [ aš=i ] | V2 galėčiau=can+CONDITIONAL | O2 viską=everything | V2b išversti=translate .
      also: (V M) , L2 S2 (V2 (O2 V2b) / O2 V2 V2b) / L2 S2 (V2 (O2 V2b) / O2 V2 V2b) , V M
      not: galėčiau > galiu / galėti @verb-form-after(kad,CONDITIONAL) / galėtų @verb-agrees
    purpose-for-others.2:
      say: S Omaras=omar | V užtraukė=close:užtraukti | O užuolaidas=curtain+PLURAL , | L2 kad=so-that@purpose-for-other-with(kad) | S2 Sara=sara | V2 galėtų=can+CONDITIONAL | V2b miegoti=sleep .
      also:
        - (S (V O) / O S V) , L2 S2 (V2 V2b) / L2 S2 V2 V2b , S (V O)
        - S , L2 S2 V2 V2b , V O
      not: galėtų > gali / galėjo / galėti @verb-form-after(kad,CONDITIONAL)
    purpose-for-others.3:
      say: S [ aš=i ] | V palaikysiu=hold:palaikyti+FUTURE | O kopėčias=ladder , | L2 kad=so-that@purpose-for-other-with(kad) | S2 [ jūs=you:jūs ] | V2 nenukristumėte=not+fall:nukristi+CONDITIONAL .
      also:
        - (S O) V , L2 S2 V2 / L2 S2 V2 , S (V O)
        - (O V S / S V O) , L2 (S2 V2)
      not: nenukristumėte > nenukrisite / nenukristi / nenukrintate @verb-form-after(kad,CONDITIONAL)
    purpose-for-others.4:
      say: S [ mes=we ] | V šnibždamės=whisper , | L2 kad=so-that@purpose-for-other-with(kad) | S2 vaikai=child+PLURAL | O2 [ mūsų=we+GENITIVE ] | V2 negirdėtų=not+hear+CONDITIONAL .
      also: S V , L2 (S2 O2 V2) / L2 (S2 O2 V2) , S V
    purpose-for-others.5:
      say: S ji=she | V nubraižė=draw:nubraižyti | O schemą=diagram , | L2 kad=so-that@purpose-for-other-with(kad) | S2 visi=everyone | V2 suprastų=understand+CONDITIONAL .
      also: (S (V O) / O S V) , L2 (S2 V2) / L2 (S2 V2) , S (V O)
    story.1:
      say: S Tomas=tom | V parduoda=sell | O savo=his:savo furgoną=van , | L2 kad=so-that | V2 nupirktų=buy:nupirkti | O2 įrangos=equipment | R2 naujajam=new restoranui=restaurant+for .
    story.2:
      say: T pirmąjį=first vakarą=evening | P visame=whole rajone=neighborhood+in | V nėra=not+exist | S@new-subject-last elektros=electricity .
    story.3:
      say: S ponas_Silva=mr-silva | V atneša=bring | O žvakių=candle , | L2 kad=so-that | S2 Tomas=tom | V2 galėtų=can | V2b gaminti=cook .
    story.4:
      say: S vienintelis=only-adj šviesus=bright langas=window gatvėje=street+in | T netrukus=soon | V pritraukia=attract | O smalsią=curious minią=crowd .
    story.5:
      say: T kitą=next vakarą=evening | S Tomas=tom | O@topic-before-comment šviesą=light-lamp | V išjungia=turn-off | M@focus-last pats=self .
  questions:
    - Ką parduoda Tomas? | Furgoną. | Viryklę. | Butą.
    - Kas pritraukia žmones į restoraną? | Šviesa lange. | Maisto kvapas. | Mažos kainos.

passing-it-on:
  title: Kitų žodžiai
  patterns:
    reporting-statements:
      name: Kaip perteikti kito žodžius
      shape: S sakė R , kad S V O
      notes: that-clause-with(kad) reported-tense-stays
      forms: „Esu išsekusi.“ → sakė, kad yra išsekusi
    question-inside:
      name: Klausimas sakinio viduje
      shape:
        - S V , kur V S
        - S V , ar S V
      notes: indirect-question-with(ar) content-after-verb reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V sakė=say , | L2 kad=that-clause | S2 [ ji=she ] | V2 yra=be@reported-tense-stays | C2 išsekusi=exhausted .
      clauses: 2=O
      also: S V , L2 S2 (C2 V2 / C2) ~V2
      not: kad ji yra > kad ji esu / kad ji būti @verb-agrees / ką ji yra @that-clause-with(kad)
    reporting-statements.2:
      say: S šeimininkas=landlord | R [ man=i ] | V sakė=say>tell , | L2 [ kad=that-clause ] | S2 elektra=electricity | V2 įeina=enter>include@reported-tense-stays | P2 į=into nuomos=rent-noun kainą=price .
      clauses: 2=O
      also: (S (R V) / R S V) , L2 (S2 (V2 P2) / P2 (V2 S2))
    reporting-statements.3:
      say: S Nina=nina | V sako=say , | L2 kad=that-clause@that-clause-with(kad) | S2 [ ji=she ] | V2 [ yra=be ] | C2 alergiška=allergic | M2 žemės_riešutams=peanut+DATIVE .
      clauses: 2=O
      also:
        - S V , L2 S2 (V2 M2) C2
        - S V , L2 M2 S2 V2 C2
      not: kad > ką / kas / tai @that-clause-with(kad)
    reporting-statements.4:
      say: S [ tu=you ] | R [ man=i ] | V sakei=say>tell , | L2 [ kad=that-clause@that-clause-with(kad) ] | S2 padažas=sauce | V2 nėra=not+be@reported-tense-stays | C2 aštrus=spicy !
      clauses: 2=O
      also: (S (R V) / R S V) , L2 S2 (V2 C2)
      not: man > mane / į mane / aš @receiver-case(DATIVE)
    reporting-statements.5:
      say: S oro_bendrovė=airline | V paskelbė=announce , | L2 kad=that-clause | S2 skrydis=flight | V2 vėluos=late:vėluoti+FUTURE@reported-tense-stays .
      clauses: 2=O
      also:
        - S V , L2 V2 S2
        - L2 S2 V2 , (S V)
      not: vėluos > vėluotų @reported-tense-stays / vėluoti @verb-agrees / bus vėluoti @word-not-needed(bus)
    question-inside.1:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs ] | V žinote=know , | P2 kur=where@indirect-question-with(kur) | V2 [ yra=be ] | S2 artimiausia=near-adj+SUPERLATIVE vaistinė=pharmacy ?
      clauses: 2=O
      also: X S V , P2 S2 V2 / P2 V2 S2 , X S V
    question-inside.2:
      say: S Mija=mia | V paklausė=ask , | L2 ar=whether@indirect-question-with(ar) | S2 pristatymas=delivery | V2 [ yra=be@reported-tense-stays ] | C2 nemokamas=free-of-charge .
      clauses: 2=O
      also:
        - S V , L2 (S2 V2 C2)
        - L2 S2 V2 C2 , (S V)
      not: ar > jei @word-for-this-sense(ar,jei) / arba @word-for-this-sense(ar,arba) / kad ar @word-not-needed(kad)
    question-inside.3:
      say: S [ aš=i ] | V neprisimenu=not+remember , | M2 kiek=how-much@indirect-question-with(kiek) | V2 kainuoja=cost | S2 draudimas=insurance .
      clauses: 2=O
      also: S V , M2 S2 V2 / M2 (V2 S2) , S V
      not: kiek > kad kiek @word-not-needed(kad) / ar kiek @word-not-needed(ar) / keli @word-for-this-sense(kiek,keli)
    question-inside.4:
      say: S profesorė=professor:profesorė | V paaiškino=explain , | M2 kodėl=why@indirect-question-with(kodėl) | S2 eksperimentas=experiment | V2 nepavyko=fail .
      clauses: 2=O
      also: S V , M2 V2 S2 / M2 (S2 V2) , (S V)
    question-inside.5:
      say: X [ gal=perhaps:gal@request-with(gal) ] | V galėtumėte=can+you+CONDITIONAL | Vb patikrinti=check , | L2 ar=whether@indirect-question-with(ar) | V2 atėjo=come>arrive | S2 mano=my siuntinys=package ?
      clauses: 2=O
      also: X V Vb , L2 S2 V2
      not: ar > jei @word-for-this-sense(ar,jei) / arba @word-for-this-sense(ar,arba) / kad ar @word-not-needed(kad)
    story.1:
      say: S Leo=leo | V pasako=tell | R Tomui=tom , | L2 kad=that-clause | T2 šįvakar=tonight | V2@verb-before-new-subject ateis=come | S2@new-subject-last garsus=famous maisto=food kritikas=critic .
      clauses: 2=O
    story.2:
      say: S Tomas=tom | V nežino=not+know , | C2 kas=who | S2 tas=that kritikas=critic , | L3 todėl=so | S3 kiekvienas=every svečias=guest | V3 gauna=get | O3 nemokamą=free-of-charge desertą=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T vidurnaktį=midnight | S Leo=leo | V paskambina=call:paskambinti | L2 ir=and | V2 paklausia=ask , | L3 ar=whether | S3 vakaras=evening | V3 praėjo=pass>go | M3 gerai=well .
      clauses: 2=main 3=O2
    story.4:
      say: S visi=everyone | V buvo=be | C sužavėti=delighted , | L2 bet=but | S2 kuris=which svečias=guest | V2 buvo=be | C2 kritikas=critic ?
      clauses: 2=main
    story.5:
      say: X atsiprašau=sorry , | V supainiojau=confuse-mix-up+i | O datas=date – | S2 kritikė=critic:kritikė | V2 ateis=come | T2 rytoj=tomorrow .
      clauses: 2=main
  questions:
    - Ką Tomas duoda kiekvienam svečiui? | Desertą. | Kavos. | Nuolaidą.
    - Kodėl Leo atsiprašo? | Jis suklydo dėl dienos. | Jis pamiršo susimokėti. | Jis pažadino Tomą.

at-work:
  title: Darbe
  patterns:
    asking-someone-to:
      name: Kaip paprašyti ar liepti
      shape:
        - S paprašė R V+ti O
        - S liepė R V+ti O
        - S nori , kad S V+tų
      notes: ask-someone-with(-ti) verb-takes-case(paprašyti,GENITIVE) verb-takes-case(liepti,DATIVE)
      forms: Mija → paprašė Mijos, liepė Mijai
    how-long-since:
      name: Kiek laiko ir nuo kada
      shape:
        - S V jau T
        - S V nuo T
      notes: present-for-continuing time-case(ACCUSATIVE) since-with(nuo)
      forms:
        - trys valandos → jau tris valandas
        - antradienis → nuo antradienio
  sentences:
    asking-someone-to.1:
      say: S ponia_Novak=ms-novak | V paprašė=ask-request | R Mijos=mia+GENITIVE@verb-takes-case(paprašyti,GENITIVE) | V2 paruošti=prepare+INFINITIVE@ask-someone-with(paruošti) | O2 pristatymą=presentation .
      clauses: 2=O
      also: S (V R) (V2 O2) / (V2 O2) S V R / R S V V2 O2
      not: Mijos paruošti > Mijai paruošti @verb-takes-case(paprašyti,GENITIVE) / Mijos paruošia @form-needed(INFINITIVE) / Mijos kad paruošti @word-not-needed(kad)
    asking-someone-to.2:
      say: S [ mano=my ] viršininkė=boss:viršininkė | V liepė=tell-instruct | R [ man=i+DATIVE@verb-takes-case(liepti,DATIVE) ] | V2 atnaujinti=update+INFINITIVE | O2 svetainę=website .
      clauses: 2=O
      also: (S (V R) / R S V) (V2 O2) / (V2 O2) R V S
      not: man atnaujinti > mane atnaujinti / manęs atnaujinti @verb-takes-case(liepti,DATIVE) / man atnaujinu @form-needed(INFINITIVE)
    asking-someone-to.3:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs ] | V norite=want , | L2 kad=that-clause@ask-someone-with(kad) | S2 [ aš=i ] | V2 dalyvaučiau=attend+CONDITIONAL | P2 susirinkime=meeting+in ?
      clauses: 2=O
      also: X S V , L2 (S2 P2 V2 / P2 (S2 V2))
      not: dalyvaučiau > dalyvauti / dalyvauju / dalyvausiu @demand-takes-form(CONDITIONAL)
    asking-someone-to.4:
      say: S Omaras=omar | V liepė=tell-instruct | R [ savo=his:savo ] mokiniams=student:mokinys+PLURAL+DATIVE | O2 [ jo=he+GENITIVE ] | V2 nepertraukinėti=not+interrupt+INFINITIVE@ask-someone-with(nepertraukinėti) .
      clauses: 2=O
      also: (S (V R) / R S V) (O2 V2)
    asking-someone-to.5:
      say: X [ būkite_geras=please:būkite_geras ] , | V paprašykite=ask-request+IMPERATIVE | R jų=they+GENITIVE@verb-takes-case(paprašyti,GENITIVE) | V2 pristatyti=deliver+INFINITIVE | O2 prekes=goods | T2 pirmadienį=monday .
      clauses: 2=O
      also: X , (V R) (V2 O2 T2) / V R (V2 O2 T2) , X / V R , X , (V2 O2 T2)
    how-long-since.1:
      say: S Sara=sara | P šioje=this klinikoje=clinic+in | V dirba=work@present-for-continuing | Tb@particle-before-focus(jau) [ jau=already ] | T šešerius=six:šešeri@form-of-word(šeši,šešeri) metus=year+for-duration+ACCUSATIVE .
      also:
        - S (P V Tb-T) / P S (V Tb-T) / (S P) Tb V T / S Tb V (P T) / Tb T S (V P)
        - Tb T P (V S)
      not: šešerius metus > šešeri metai / šešeriems metams @time-case(ACCUSATIVE) / šešis metus @form-of-word(šeši,šešeri)
    how-long-since.2:
      say: T kiek_laiko=how-long | S [ jūs=you:jūs ] | V dirbate=work>be@present-for-continuing | C žurnalistu=journalist+INSTRUMENTAL@complement-case(INSTRUMENTAL) ?
      also:
        - T S C V / C T S V
        - S T V C
    how-long-since.3:
      say: S [ mes=we ] | V laukiame=wait@present-for-continuing | O jūsų=your:jūsų sprendimo=decision | T nuo=since@since-with(nuo) antradienio=tuesday+GENITIVE .
      also: S (V O T) / T S (V O) / O S (V T)
      not: nuo antradienio > nuo antradienį / nuo antradienis @preposition-takes-case(nuo,GENITIVE) / iš antradienio @word-for-this-sense(nuo,iš)
    how-long-since.4:
      say: S jis=he | V [ yra=be@present-for-continuing ] | C bedarbis=unemployed | T nuo=since@since-with(nuo_tada) tada=then , | L2 kai=when-link>since | V2@verb-before-new-subject užsidarė=close:užsidaryti | S2@new-subject-last gamykla=factory .
      also:
        - (S V C / C S V) T , L2 (V2 S2) / T , L2 (V2 S2) , S V C
        - S T , L2 (V2 S2) , V C
      not: nuo tada > iš tada @word-for-this-sense(nuo,iš) / tada nuo @word-before-word(nuo,tada) / per tada @since-with(nuo)
    how-long-since.5:
      say: S [ aš=i ] | V analizuoju=analyze@present-for-continuing | O šiuos=this rezultatus=result+PLURAL | Tb@particle-before-focus(jau) [ jau=already ] | T tris=three valandas=hour+for-duration+ACCUSATIVE@time-case(ACCUSATIVE) .
      also:
        - S (V O Tb-T) / O S (V Tb-T) / Tb T S V O / (S O) Tb V T / S Tb V O T
        - Tb T (S O) V
      not: tris valandas > trims valandoms / trijų valandų / tris valandos @time-case(ACCUSATIVE)
    story.1:
      say: S ponia_Novak=ms-novak | V paprašo=ask-request | R Mijos=mia | V2 sukurti=create+INFINITIVE>design-verb | O2 kepyklos=bakery logotipą=logo .
      clauses: 2=O
    story.2:
      say: V piešiu=draw+i | T nuo=since pirmadienio=monday , | L2 o=and:o | S2 visos=all>every idėjos=idea | C2 niekam_tikusios=useless !
      clauses: 2=main
    story.3:
      say: S ponia_Novak=ms-novak | V atmeta=reject | O dešimt=ten piešinių=drawing , | L2 bet=but | V2 įsistebeilija=stare:įsistebeilyti | O2 į=to paprastą=plain rudą=brown apskritimą=circle .
      clauses: 2=main
    story.4:
      say: V noriu=want+i , | L2 kad=that-clause | O2@topic-first šį=this nuostabų=magnificent sausainį=cookie | V2 nusiųstumėte=send:nusiųsti+you | R2 kepėjui=baker .
      clauses: 2=O
    story.5:
      say: S Mija=mia | V linkteli=nod | L2 ir=and | M2 slapta=secretly | V2 dėkoja=thank | R2 kavos=coffee puodeliui=cup , | S3 kuris=RELATIVE | V3 paliko=leave-behind | O3 tą=that žymę=mark .
      clauses: 2=main 3=in-R2
  questions:
    - Kam reikia logotipo? | Kepėjui. | Gydytojui. | Kirpėjui.
    - Nuo ko atsirado rudas apskritimas? | Nuo kavos puodelio. | Nuo sulūžusio rašiklio. | Nuo šokoladinio sausainio.

then-and-now:
  title: Anksčiau ir dabar
  patterns:
    past-habits:
      name: Ankstesni įpročiai
      shape: S V+davo O
      notes: past-habit-with(-dav-) verb-agrees
      forms:
        - groti → grodavau, grodavai, grodavo
        - groti → grodavome, grodavote
    start-stop-become:
      name: Pradėti, nustoti ir tapti
      shape:
        - S pradėjo V+ti
        - S nustojo V+ti
        - S tampa C
      notes: start-stop-with(pradėti) one-verb-changes become-with(tapti)
      forms:
        - gydytojas → tapti gydytoju
        - sausas → tampa sausesnis
  sentences:
    past-habits.1:
      say: T [ anksčiau=earlier ] | S [ aš=i ] | Tb kasdien=every+day:kasdien | V grodavau=play-music+PAST+HABITUAL@past-habit-with(-dav-) | O fleita=flute+INSTRUMENTAL .
      also:
        - (T S) (Tb V O) / O (T S) (V Tb) / Tb S V O
        - S (T Tb V O) / T Tb S V O
      not: grodavau > grodavo / grodavai @verb-agrees / grosiu @tense-matches-time
    past-habits.2:
      say: S ponas_Silva=mr-silva | T [ anksčiau=earlier ] | V projektuodavo=design-verb+PAST+HABITUAL@past-habit-with(-dav-) | O laivų=ship+PLURAL+GENITIVE variklius=engine+PLURAL .
      also: (S T) (V O) / O (S T V) / S V O T
    past-habits.3:
      say: T [ anksčiau=earlier ] | S [ mes=we ] | V maudydavomės=swim:maudytis+PAST+HABITUAL@past-habit-with(-dav-) | P prie=at>near krioklio=waterfall .
      also: (T S) (V P) / P (T S) V / T P S V / S V P T
      not: maudydavomės > maudydavosi / maudydavausi @verb-agrees / buvome maudytis @past-habit-with(-dav-)
    past-habits.4:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs ] | T [ anksčiau=earlier ] | V rinkdavote=collect+PAST+HABITUAL@past-habit-with(-dav-) | O atvirukus=postcard+PLURAL ?
      also: X (S (T V O) / T S (V O) / O S T V)
      not: rinkdavote > rinkdavo / rinkdavai @verb-agrees / buvote rinkti @past-habit-with(-dav-)
    past-habits.5:
      say: S mano=my tėvai=parent | T [ anksčiau=earlier ] | V nerakindavo=not+lock:rakinti+PAST+HABITUAL@past-habit-with(-dav-) | O durų=door+GENITIVE .
      also: (S T) (V O) / O (S T) V / S (V O) T
      not: nerakindavo durų > nerakindavome durų @verb-agrees / nerakindavo duris / nerakindavo durys @negation-case(GENITIVE)
    start-stop-become.1:
      say: S Mija=mia | V pradėjo=start@start-stop-with(pradėti) | Vb lankyti=visit:lankyti>go | O sporto_salę=gym .
      also: S V O Vb / (S O) V Vb / O V Vb S
      not: lankyti > lanko / lankė / lankydama @verb-form-after(pradėti,INFINITIVE)
    start-stop-become.2:
      say: X [ ar=QUESTION ] | S jūsų=your:jūsų dukra=daughter | V nustojo=stop-doing@start-stop-with(nustoti) | Vb kosėti=cough | T naktimis=night+PLURAL ?
      also: X (S V T Vb / (S T) V Vb / V S (Vb T))
      not: kosėti > kosėja / kosėjo / kosės @one-verb-changes
    start-stop-become.3:
      say: V2 baigusi=finish+after+PARTICIPLE>after+graduation | O2 studijas=study-noun:studijos>graduation | S Nina=nina | V nori=want | Vb tapti=become@become-with(tapti) | C tyrėja=researcher:tyrėja+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also:
        - (V2-O2 S) V (Vb C) / S V (V2-O2 Vb-C) / C S V Vb V2 O2
        - (O2-V2 S) V (Vb C)
      not: tyrėja > tyrėją / tyrėjos / į tyrėją @complement-case(INSTRUMENTAL)
    start-stop-become.4:
      say: S [ aš=i ] | V nustojau=stop-doing@start-stop-with(nustoti) | Vb skustis=shave , | L2 nes=because | V2 norėjau=want+i | O2 barzdos=beard .
      also:
        - (S (V Vb) / Vb S V) , L2 (V2 O2)
        - V Vb , L2 S (V2 O2)
    start-stop-become.5:
      say: S šio=this regiono=region+GENITIVE klimatas=climate | V tampa=become@become-with(tapti) | C [ vis=constantly:vis ] sausesnis=dry+COMPARATIVE .
      also: S C V / C V S
      not: sausesnis > sausesnė / sausesnį / sausiau @adjective-agrees
    story.1:
      say: S ponas_Silva=mr-silva | M su=with žmona=wife | V šokdavo=dance+HABITUAL | P prie=at>next-to fontano=fountain .
    story.2:
      say: L2 kai=when-link>after | S2 ji=she | V2 mirė=die , | S jis=he | V nustojo=stop-doing | P ten=there | Vb vaikščioti=go:vaikščioti | L3 ir=and | V3 tapo=become | C3 vienišas=lonely .
      clauses: 3=main
    story.3:
      say: T vieną=one sekmadienį=sunday | S Omaras=omar | O jį=he | P ten=there | V nusiveda=take-somewhere:nusivesti | L2 ir=and | V2 pradeda=start | V2b groti=play-music | O2 jos=her mėgstamiausią=favorite dainą=song .
      clauses: 2=main
    story.4:
      say: S mažoji=small Omaro=omar dukra=daughter | V čiumpa=grab | O poną_Silvą=mr-silva | M už=by:už rankų=hand , | L2 ir=and | S2 jie=they | V2 šoka=dance .
      clauses: 2=main
    story.5:
      say: S mano=my žmona=wife | X irgi=also:irgi | V mindavo=step-verb+HABITUAL | R man=i>my | P ant=on kojų=foot:koja !
  questions:
    - Kur ponas Silva šokdavo su žmona? | Prie fontano. | Ant tilto. | Savo sode.
    - Kas dabar šoka su ponu Silva? | Omaro dukra. | Omaro žmona. | Omaro mama.

the-news:
  title: Naujienos
  patterns:
    what-was-done:
      name: Kas buvo padaryta
      shape:
        - S buvo V+tas
        - S bus V+tas
      notes: passive-with(-tas) verb-agrees-gender auxiliary-forms-tense(būti,PASSIVE)
      forms:
        - atstatyti → atstatytas, atstatyta, atstatyti, atstatytos
        - audra apgadino → buvo apgadintas audros
    people-in-general:
      name: Ką žmonės daro apskritai
      shape:
        - žmonės V O
        - P V+ma O
      notes: people-in-general-with(žmonės) passive-with(-ma) impersonal-no-subject
      forms:
        - žmonės valgo → valgoma
        - žmonės švenčia vestuves → švenčiamos vestuvės
  sentences:
    what-was-done.1:
      say: S senasis=old+DEFINITE tiltas=bridge | V [ buvo=be+AUXILIARY ] | Vb apgadintas=damage-verb+PASSIVE@passive-with(apgadintas) | E@doer-after-verb audros=storm+by+GENITIVE@agent-with(audros) .
      also: S (V E) Vb / E V Vb S
      not: apgadintas audros > apgadinta audros @verb-agrees-gender / apgadintas audra / apgadintas audrai @form-needed(GENITIVE)
    what-was-done.2:
      say: T vakar=yesterday | P pasienyje=border:pasienis+in | V@verb-before-new-subject [ buvo=be+AUXILIARY ] | Vb sulaikyti=arrest+PASSIVE@passive-with(sulaikyti) | S@new-subject-last du=two vyrai=man+PLURAL .
      also:
        - T (P V-Vb S) / P (T V-Vb S) / S (T P V-Vb)
        - (T P) S V Vb / S V (T P Vb)
    what-was-done.3:
      say: S biblioteka=library | V bus=be+AUXILIARY+FUTURE | Vb atstatyta=rebuild+PASSIVE@passive-with(atstatyta) | T kitais=next metais=year .
      also:
        - (S T) V Vb / T V Vb S
        - S V T Vb
      not: atstatyta > atstatytas @verb-agrees-gender / atstatys / atstatė @passive-with(atstatyta)
    what-was-done.4:
      say: P urve=cave+in | V@verb-before-new-subject [ buvo=be+AUXILIARY ] | Vb aptiktas=discover:aptikti+PASSIVE@passive-with(aptiktas) | S@new-subject-last retas=rare voras=spider .
      also:
        - S (P V-Vb) / V Vb S P
        - P S V Vb
      not: aptiktas > aptikta @verb-agrees-gender / aptiko / aptikti @passive-with(aptiktas)
    what-was-done.5:
      say: S [ mes=we ] | V nebuvome=not+be+AUXILIARY | Vb įspėti=warn+PASSIVE+PLURAL@passive-with(įspėti) | O apie=about riziką=risk .
      also: (S O) (V Vb) / S V O Vb / S Vb O V
      not: įspėti > įspėtas @plural-form / įspėjome / įspėjo @passive-with(įspėti)
    people-in-general.1:
      say: P Indijoje=india+in | S [ žmonės=people@people-in-general-with(žmonės) ] | V gamina=cook | M su=with daugybe=plenty>many įvairių=different:įvairus prieskonių=spice+PLURAL .
      also:
        - S P V M / M P S V
        - S V (M P)
    people-in-general.2:
      say: S žmonės=people@people-in-general-with(žmonės) | V iššvaisto=waste:iššvaistyti | O didžiulį=huge kiekį=amount maisto=food+GENITIVE .
      also:
        - (S O) V
        - žmonės iššvaisto didžiulį maisto kiekį.
        - maisto žmonės iššvaisto didžiulį kiekį.
        - O V S
        - didžiulį maisto kiekį žmonės iššvaisto.
      not: žmonės iššvaisto > žmones iššvaisto / žmonių iššvaisto @subject-case(NOMINATIVE) / žmonės iššvaistau @verb-agrees
    people-in-general.3:
      say: V nereikėtų=not+should:reikėtų+IMPERSONAL@impersonal-no-subject | Vb tikėti=believe | O kiekviena=every antrašte=headline+INSTRUMENTAL@verb-takes-case(tikėti,INSTRUMENTAL) .
      also: (V Vb O)
      not: nereikėtų tikėti > vienas nereikėtų tikėti / žmogus nereikėtų tikėti @impersonal-no-subject / nereikėtų tiki @verb-form-after(nereikėtų,INFINITIVE)
    people-in-general.4:
      say: M kaip=how | P čia=here | T paprastai=normally | V@verb-before-new-subject švenčiamos=celebrate+PASSIVE@people-in-general-with(švenčiamos) | S vestuvės=wedding ?
      also: M (P T V S)
      not: švenčiamos > švenčiamas / švenčiami @word-agrees-with(švenčiamos,vestuvės) / švęsti @people-in-general-with(švenčiamos)
    people-in-general.5:
      say: P pajūrio=coastal kaimuose=village+PLURAL+in | T paprastai=generally:paprastai | V valgoma=eat+PASSIVE+IMPERSONAL@people-in-general-with(valgoma) | O daugiau=more žuvies=fish .
      also:
        - (P T) (V O) / O T V P / T O V P
        - pajūrio kaimuose paprastai daugiau valgoma žuvies.
        - pajūrio kaimuose žuvies paprastai valgoma daugiau.
        - T V O P
        - pajūrio kaimuose paprastai žuvies valgoma daugiau.
        - paprastai pajūrio kaimuose žuvies valgoma daugiau.
      not: valgoma > valgomas / valgomi @form-needed(NEUTER) / valgyti @people-in-general-with(valgoma)
    story.1:
      say: S žmonės=people | T retai=rarely | V skaito=read | O rimtus=serious Leo=leo straipsnius=article apie=about ekonomiką=economy .
    story.2:
      say: T vieną_dieną=one-day | S jis=he | V įlipa=climb:įlipti | P į=into medį=tree | V2 gelbėti=rescue:gelbėti+INFINITIVE | O2 papūgos=parrot | L3 ir=and | V3 nebegali=not+can | V3b nulipti=descend .
      clauses: 3=main
    story.3:
      say: S papūga=parrot | V parskrenda=fly:parskristi | P namo=home:namo , | L2 o=but:o | O2@topic-first Leo=leo | V2 išgelbėja=rescue | S2@new-subject-last ugniagesiai=firefighter .
      clauses: 2=main
    story.4:
      say: T kitą=next rytą=morning | S jo=his nuotrauka=photo | V išspausdinama=print+PASSIVE | P visuose=all>every laikraščiuose=newspaper+in .
    story.5:
      say: T po=after dešimties=ten metų=year | S aš=i | Tb pagaliau=finally | C įžymybė=celebrity !
  questions:
    - Apie ką yra Leo straipsniai? | Apie ekonomiką. | Apie laukinius gyvūnus. | Apie garsius žmones.
    - Kas nutinka papūgai? | Ji parskrenda namo. | Ją pagauna ugniagesiai. | Ji lieka medyje.

guessing:
  title: Spėlionės
  patterns:
    what-may-be:
      name: Kas gali būti tiesa
      shape:
        - S gali V+ti
        - S gali ne+V+ti
      notes: possibility-with(gali) one-verb-changes
      forms:
        - yra → gali būti
        - nepasieksime → galime nepasiekti
    must-or-seems:
      name: Kas tikriausiai tiesa ar taip atrodo
      shape:
        - S tikriausiai V
        - S atrodo C
      notes: deduction-with(tikriausiai) seeming-with(atrodo) adjective-agrees
  sentences:
    what-may-be.1:
      say: S raktai=key+PLURAL | V gali=may@possibility-with(gali) | Vb būti=be | P tavo=your kuprinėje=backpack+in .
      also:
        - P V Vb S / S P V Vb / V Vb , S P
        - gali būti, raktai yra tavo kuprinėje.
      not: gali būti > gali yra / gali bus @one-verb-changes / galime būti @verb-agrees
    what-may-be.2:
      say: E jums=you:jūs+DATIVE@experiencer-case(DATIVE) | V gali=may@possibility-with(gali) | Vb būti=be>have | S lengva=mild infekcija=infection .
      also: V Vb , E S / S E V Vb / V E Vb S
    what-may-be.3:
      say: T šįvakar=tonight | V@verb-before-new-subject gali=may@possibility-with(gali) | Vb kilti=arise>exist | S@new-subject-last pūga=snowstorm .
      also: (T V-Vb S)
      not: kilti > kyla / kils / kilo @one-verb-changes
    what-may-be.4:
      say: V nevalgykite=not+eat+IMPERATIVE | O tų=that grybų=mushroom+PLURAL , | L2 [ nes=because ] | S2 [ jie=they ] | V2 gali=may@possibility-with(gali) | V2b būti=be | C2 nuodingi=poisonous .
      also:
        - (V O) , L2 S2 (V2-V2b C2)
        - nevalgykite tų grybų, nes, gali būti, jie yra nuodingi.
      not: būti nuodingi > yra nuodingi @one-verb-changes / būti nuodingas / būti nuodingus @adjective-agrees
    what-may-be.5:
      say: S [ mes=we ] | V galime=may@possibility-with(galime) | Vb nepasiekti=not+reach | O uosto=harbor | T iki=until:iki>before saulėlydžio=sunset .
      also: S V (Vb O T) / (S T) (V-Vb O) / O (S T) V Vb / (S O) V Vb T / T O S V Vb
      not: nepasiekti uosto > nepasieksime uosto / nepasiekiame uosto @one-verb-changes / nepasiekti uostą @negation-case(GENITIVE)
    must-or-seems.1:
      say: S [ jūs=you:jūs ] | X tikriausiai=probably>must-deduction@deduction-with(tikriausiai) | M labai=very | V didžiuojatės=proud:didžiuotis | O [ savo=your:savo ] dukra=daughter+INSTRUMENTAL@verb-takes-case(didžiuotis,INSTRUMENTAL) .
      also: (S X) (M-V O) / O (S X) M V / (S X) M O V
    must-or-seems.2:
      say: S ponia_Novak=ms-novak | V atrodo=seem@seeming-with(atrodo) | C patenkinta=satisfied | M mano=my pažanga=progress+INSTRUMENTAL .
      also:
        - V , S (C M) / (S M) V C / S , V , M C
        - V , M S C / M , V , S C
      not: patenkinta > patenkintas / patenkintą / patenkintai @adjective-agrees
    must-or-seems.3:
      say: P šiuose=this skaičiavimuose=calculation+PLURAL+in | X tikriausiai=probably>must-deduction@deduction-with(tikriausiai) | V yra=exist | S@new-subject-last klaida=mistake .
      also:
        - X (P V-S) / (S X) V P / P V X S
        - (P X) S ~V
      not: tikriausiai yra > tikriausiai būti @verb-agrees / tikriausias yra / tikriausią yra @deduction-with(tikriausiai)
    must-or-seems.4:
      say: S šio=this viešbučio=hotel+GENITIVE kainos=price+PLURAL | V atrodo=seem@seeming-with(atrodo) | C priimtinos=reasonable .
      also: V , S C / S C V / C V S
      not: priimtinos > priimtini / priimtina / priimtinas @adjective-agrees
    must-or-seems.5:
      say: S ši=this apyrankė=bracelet | C labai=very pigi=cheap , | L2 tad=so:tad | S2 [ ji=it:ji ] | X2 tikriausiai=probably>must-deduction@deduction-with(tikriausiai) | C2 netikra=fake .
      clauses: 2=main
      also: S C , L2 X2 S2 C2
    story.1:
      say: S Sara=sara | V grįžta=return>come | P namo=home:namo | L2 ir=and | P2 ant=on stalo=table | V2 randa=find | O2 keistą=strange juodą=black daiktą=object .
      clauses: 2=main
    story.2:
      say: S ji=she | V mano=think , | L2 kad=that-clause | S2 tai=it | V2 gali=may | V2b būti=be | C2 akmuo=rock Omaro=omar pamokai=lesson+for apie=about ugnikalnius=volcano .
      clauses: 2=O
    story.3:
      say: E jam=it:jis+DATIVE>this | X tikriausiai=probably>must-deduction | C@focus-last milijonas=million metų=year !
    story.4:
      say: S Omaras=omar | V atrodo=seem | C sutrikęs=embarrassed | L2 ir=and | M2 tyliai=quietly | V2 pastato=put:pastatyti | P2 ant=on jo=it:jis | O2 žvakutę=candle:žvakutė .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V pabučiuoja=kiss | O vyrą=husband>he | L2 ir=and | M2 drąsiai=bravely | V2 suvalgo=eat:suvalgyti | O2 gabalėlį=piece savo=her:savo gimtadienio=birthday torto=cake .
      clauses: 2=main
  questions:
    - Kas, Saros manymu, yra tas daiktas? | Akmuo. | Kepurė. | Žaislas.
    - Kas tas daiktas yra iš tikrųjų? | Tortas. | Lempa. | Duonos kepalas.

obstacles:
  title: Kliūtys
  patterns:
    too-or-enough:
      name: Per daug ar pakankamai
      shape:
        - S per C R
        - S pakankamai C , kad V+tų
      notes: too-much-with(per) enough-with(pakankamai) number-takes-form(per_daug,GENITIVE)
      forms:
        - siaura → per siaura autobusui
        - plastikas → per daug plastiko
    against-expectation:
      name: Kas tiesa nepaisant nieko
      shape:
        - nors S V , S V
        - S V , nors S V
      notes: although-with(nors) linker-first
  sentences:
    too-or-enough.1:
      say: S ši=this gatvė=street | V [ yra=be ] | C per=too@too-much-with(per) siaura=narrow | R autobusui=bus+for+DATIVE .
      also: (S R) V C / S V R C
      not: per siaura autobusui > siaura per autobusui @word-before-word(per,siaura) / per siaura autobusą / per siaura autobuso @form-needed(DATIVE)
    too-or-enough.2:
      say: S peilis=knife | V nėra=not+be | C pakankamai=enough@enough-with(pakankamai) aštrus=sharp | O2 ananasui=pineapple+DATIVE@form-needed(DATIVE) | V2@infinitive-last pjauti=cut+INFINITIVE .
      also: S V C V2 O2 / (S O2-V2) V C
    too-or-enough.3:
      say: S [ aš=i ] | V neturiu=not+have | O pakankamai=enough@enough-with(pakankamai) kantrybės=patience+GENITIVE | V2 žaisti=play+INFINITIVE | O2 šachmatais=chess+INSTRUMENTAL .
      also:
        - S (V O) (V2 O2) / (V2 O2) S V O
        - O (V2 O2) S V / S O V2 O2 V
      not: kantrybės > kantrybė / kantrybę / kantrybei @number-takes-form(pakankamai,GENITIVE)
    too-or-enough.4:
      say: P vandenyne=ocean+in | V [ yra=exist ] | S@new-subject-last per=too@too-much-with(per_daug) daug=much plastiko=plastic+GENITIVE .
      also:
        - (P V S)
        - plastiko vandenyne yra per daug.
        - vandenyne plastiko yra per daug.
      not: per daug plastiko > daug per plastiko @word-before-word(per,daug) / per daug plastikas / per daug plastiką @number-takes-form(per_daug,GENITIVE)
    too-or-enough.5:
      say: X [ ar=QUESTION ] | S jūsų=your:jūsų sūnus=son | T [ jau=already ] | C pakankamai=enough@enough-with(pakankamai) didelis=big>old , | L2 kad=so-that | V2 keliautų=travel+CONDITIONAL | M2 vienas=alone ?
      also:
        - X (S T) C , L2 (V2 M2)
        - ar jūsų sūnus jau pakankamai didelis keliauti vienas?
      not: keliautų > keliauti / keliauja / keliavo @verb-form-after(kad,CONDITIONAL)
    against-expectation.1:
      say: L2 nors=although@although-with(nors) | S2 takas=path | V2 buvo=be | C2 status=steep , | S [ mes=we ] | V pasiekėme=reach | O viršūnę=top .
      also: L2 (S2 (V2 C2) / C2 V2 S2) , (S (V O) / O S V) / (S (V O) / O S V) , L2 S2 V2 C2
      not: nors > nepaisant @word-for-this-sense(nors,nepaisant) / bent @word-for-this-sense(nors,bent) / negu @although-with(nors)
    against-expectation.2:
      say: L2 nors=although@although-with(nors) | S2 ji=she | V2 [ yra=be ] | C2 talentinga=talented , | E jai=she+DATIVE | V trūksta=lack>not+have | O@thing-after-experiencer pasitikėjimo_savimi=confidence .
      also: L2 S2 V2 C2 , (E (V O) / O E V) / (E (V O) / O E V) , L2 S2 V2 C2
    against-expectation.3:
      say: S [ aš=i ] | V myliu=love | O savo=my:savo profesiją=profession , | L2 nors=although@although-with(nors) | S2 [ ji=it:ji ] | T2 dažnai=often | V2 kelia=cause:kelti>be | O2 stresą=stress>stressful .
      also:
        - (S (V O) / O S V) , L2 (S2 T2) V2 O2 / L2 (S2 T2) V2 O2 , (S (V O) / O S V)
        - S V O , L2 S2 (T2 V2 O2) / L2 S2 (T2 V2 O2) , S V O
        - (S (V O) / O S V) , L2 (S2 T2) O2 V2 / L2 (S2 T2) O2 V2 , (S (V O) / O S V)
      not: nors > nepaisant @word-for-this-sense(nors,nepaisant) / vietoj / negu @although-with(nors)
    against-expectation.4:
      say: L2 nors=although@although-with(nors) | T2 dažnai=often | V2 ginčijasi=argue+they , | S jie=they | V gerbia=respect-verb | O vienas_kitą=each-other .
      also:
        - L2 (T2 V2) , S (V O) / S (V O) , L2 (T2 V2) / L2 S (T2 V2) , (V O) / S , L2 T2 V2 , (V O)
        - (V O) , L2 S (T2 V2)
      not: nors dažnai ginčijasi > nepaisant dažnai ginčijasi @word-for-this-sense(nors,nepaisant) / dažnai ginčijasi nors @linker-first / nors dažnai ginčytis @verb-agrees
    against-expectation.5:
      say: S jis=he | O mane=i | V atpažino=recognize , | L2 nors=although@although-with(nors) | S2 [ aš=i ] | V2 dėvėjau=wear | O2 šalmą=helmet .
      also:
        - (S (O V) / O S V) , L2 S2 (V2 O2) / L2 S2 (V2 O2) , S (O V)
        - L2 S2 (V2 O2) , O S V
    story.1:
      say: S Tomo=tom restoranas=restaurant | V yra=be | C per=too mažas=small | R Ninos=nina gimtadienio=birthday vakarėliui=party+for .
    story.2:
      say: L2 nors=although | O2@topic-first maisto=food | V2 pakanka=suffice>have+enough | R2 visiems=everyone+for , | S jis=he | V turi=have | O tik=only dvylika=twelve kėdžių=chair .
    story.3:
      say: L2 nors=although | S2 ponas_Silva=mr-silva | V2 nekenčia=hate | O2 garsios=loud muzikos=music , | S jis=he | M dosniai=generously | V pasiūlo=offer | O savo=his:savo sodą=garden .
    story.4:
      say: T vidurnaktį=midnight | S studentai=student | Tb jau=already | C pernelyg=too:pernelyg pavargę=tired , | L2 kad=so-that | V2 šoktų=dance , | L3 ir=and | S3 muzika=music | V3 nutyla=stop:nutilti .
      clauses: 3=main
    story.5:
      say: O@fragment-alone dar=more:dar tik=only vieną=one dainą=song , | X@aside-after-phrase prašau=please , | L2 ir=and | M2 truputį=a-little garsiau=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Ko Tomui nepakanka? | Kėdžių. | Maisto. | Lėkščių.
    - Kas vidurnaktį dar nori muzikos? | Ponas Silva. | Nina. | Studentai.
