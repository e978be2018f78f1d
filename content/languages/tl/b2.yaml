imagining:
  title: Paano kung
  patterns:
    unreal-condition:
      name: Pag-iisip ng ibang sitwasyon
      shape: kung C S , V sana S
      notes: unreal-condition-with(kung) unreal-result-with(sana)
    making-wishes:
      name: Paghiling
      shape:
        - sana C S
        - sana V S
      notes: wish-with(sana) particle-first(sana)
  sentences:
    unreal-condition.1:
      say: L2 kung=if@unreal-condition-with(kung) | V2 mas=more marami=much+have | S2 akong=i+LINKER | O2 oras=time , | V mag-aaral=study+FUTURE>learn | X [ sana=CONDITIONAL@unreal-result-with(sana) ] | S ako=i | O ng=OBJECT ibang=other+LINKER wika=language .
      also:
        - L2 V2 S2 O2 , V S X O / V (X S) O L2 V2 S2 O2 / L2 V2 X S2 O2 , V S O
        - V S O L2 V2 X S2 O2
      not: mag-aaral sana ako > mag-aaral sana ko @word-for-this-sense(ako,ko) / pag-aaral sana ako @form-needed(FUTURE) / mag-aaral sana si ako @word-not-needed(si)
    unreal-condition.2:
      say: C ano=what | S ang=SUBJECT gagawin=do+FUTURE | E mo=you | L2 kung=if@unreal-condition-with(kung) | C2 milyonaryo=millionaire | S2 ka=you ?
      also: L2 C2 S2 , C S E
      not: kung milyonaryo ka > kung ka milyonaryo @clitic-second / milyonaryo ka kung @linker-first / noong milyonaryo ka @unreal-condition-with(kung)
    unreal-condition.3:
      say: L2 kung=if@unreal-condition-with(kung) | C2 mas=more mataas=high | S2 ang=SUBJECT suweldo=salary namin=our:namin , | V bibili=buy+FUTURE | X [ sana=CONDITIONAL@unreal-result-with(sana) ] | S kami=we:kami | O ng=OBJECT mas=more malaking=big+LINKER apartment=apartment .
      also:
        - L2 C2 S2 , V S X O / V (X S) O L2 C2 S2 / L2 C2 X S2 , V S O
        - V S O L2 C2 X S2
    unreal-condition.4:
      say: C mas=more ligtas=safe | X [ sana=CONDITIONAL@unreal-result-with(sana) ] | S ang=SUBJECT pakiramdam=feel:pakiramdam ng=of mga=PLURAL siklista=cyclist | L2 kung=if | C2 mas=more maayos=good:maayos | S2 ang=SUBJECT ilaw=lighting | P2 sa=in tunel=tunnel na=LINKER ito=this .
      also:
        - L2 C2 S2 P2 , C X S / L2 C2 X S2 P2 , C S / C S L2 C2 X S2 P2
        - C X S P2 L2 C2 S2 / L2 C2 S2 , C X S P2 / C X S L2 C2 P2 S2 / L2 C2 P2 S2 , C X S
    unreal-condition.5:
      say: L2 kung=if@unreal-condition-with(kung) | V2 mawawala=disappear+FUTURE | S2 ang=SUBJECT mga=PLURAL bubuyog=bee , | X hindi=not | V mabubuhay=survive+FUTURE | S ang=SUBJECT maraming=many+LINKER uri=species ng=of halaman=plant .
      also:
        - X V S L2 V2 S2
        - kung mawawala ang mga bubuyog, maraming uri ng halaman ang hindi mabubuhay.
        - maraming uri ng halaman ang hindi mabubuhay kung mawawala ang mga bubuyog.
      not: kung mawawala > mawawala kung @linker-first / kaysa mawawala @unreal-condition-with(kung) / kung sa mawawala @word-not-needed(sa)
    making-wishes.1:
      say: X@particle-first(sana) sana=wish@wish-with(sana) | V mas=more marami=much+have | S akong=i+LINKER | O enerhiya=energy:enerhiya | T sa=in umaga=morning .
      also:
        - V X S O T / T , X V S O / X T V S O
        - T , V X S O
      not: sana > sana ko @word-not-needed(ko) / sanang / nagsana @word-never-changes(sana)
    making-wishes.2:
      say: X@particle-first(sana) sana=wish@wish-with(sana) | Xb hindi=not | M ganoon=so-degree kalakas=loudly | V humilik=snore | S ang=SUBJECT kasama=roommate:kasama ko=my sa=in kuwarto=room .
      also: Xb X M V S / (X Xb) V (M S)
      not: sana hindi > sana wala @negation-with(hindi) / sana ko hindi @word-not-needed(ko) / nagsana hindi @word-never-changes(sana)
    making-wishes.3:
      say: V gusto=want>wish | X sana=wish@wish-with(sana) | E ni=ERGATIVE Sara=sara | L2 [ na=that-clause ] | C2 mas=more maluwag=flexible | S2 ang=SUBJECT iskedyul=schedule niya=her | P2 sa=at ospital=hospital .
      clauses: 2=O
      also: V E (L2 X) C2 S2 P2 / V E L2 C2 X S2 P2
    making-wishes.4:
      say: X@particle-first(sana) sana=wish@wish-with(sana) | V nakikita=can+see | E mo=you | S ang=SUBJECT bahagharing=rainbow+LINKER ito=this | M kasama=with namin=we:namin .
      also:
        - V E X S M / X V E M S
        - sana nakikita mo ang bahagharing ito kasama kami.
        - nakikita mo sana ang bahagharing ito kasama kami.
      not: sana nakikita mo > sana mo nakikita @clitic-second / sana nakikita ka @word-for-this-sense(mo,ka) / sana kami nakikita mo @word-not-needed(kami)
    making-wishes.5:
      say: V naiisip=think:maisip>wish | X [ po=POLITE ] | Xb [ ba=QUESTION ] | E ninyo=you:ninyo | T minsan=sometimes>ever | L2 na=that-clause | X2@particle-first(sana) sana=wish@wish-with(sana) | V2 nakatira=live:nakatira | S2 kayo=you:kayo | P2 sa=in tahimik=quiet na=LINKER lugar=place sa=at labas_ng_lungsod=suburb ?
      clauses: 2=O
      also:
        - (V (X-Xb E) T / T , V X Xb E / T X Xb , V E) L2 (X2 V2 S2 P2 / V2 X2 S2 P2 / X2 P2 S2 V2)
        - V (X-Xb E) T , X2 V2 S2 P2 ~L2
        - T X Xb E V L2 X2 V2 S2 P2
        - naiisip po ba ninyo minsan na sana nakatira kayo sa lugar na tahimik sa labas ng lungsod?
    story.1:
      say: M pagod=tired at=and malungkot=gloomy na=LINKER | V nagbabalat=peel | O ng=OBJECT patatas=potato | S si=SUBJECT Tom=tom | P sa=in mainit=hot niyang=his+LINKER kusina=kitchen .
    story.2:
      say: X@particle-first(sana) sana=wish | V may=have:may | O yate=yacht | S ako=i | M sa_halip_na=instead-of restawran=restaurant .
    story.3:
      say: L2 kung=if | V2 may=have:may | O2 yate=yacht | S2 ka=you , | C ano=what | S ang=SUBJECT gagawin=do+FUTURE | E mo=you | T buong=whole+LINKER>all araw=day ?
    story.4:
      say: V maglalayag=sail+FUTURE | S ako=i | P papunta=toward:papunta sa=to isang=INDEFINITE isla=island | L2 at=and | V2 magluluto=cook+FUTURE | O2 ng=OBJECT nilagang=stew+LINKER isda=fish | R2 para=for:para sa=to mga=PLURAL taganayon=villager .
      clauses: 2=main
    story.5:
      say: X binabati_kita=congratulations , | V kabubukas=open:magbukas+just | E mo=you | Xb lang=only>just | O ng=OBJECT isa=one pang=more:pa+LINKER>other restawran=restaurant !
  questions:
    - Ano ang ginagawa ni Tom habang nangangarap siya? | Nagbabalat ng patatas. | Naghuhugas ng pinggan. | Gumagawa ng tinapay.
    - Ano ang gagawin sana ni Tom sa isla? | Ipagluluto ang mga tao. | Matutulog sa dalampasigan. | Magtatayo ng bahay.

regrets:
  title: Mga pagsisisi
  patterns:
    unreal-past:
      name: Pag-iisip ng ibang nakaraan
      shape: kung V lang S , V sana S
      notes: unreal-past-with(sana) unreal-condition-with(kung) perfective-for-whole
      forms:
        - naabutan ko → naabutan ko sana
        - hindi nasunog → hindi sana nasunog
    past-mistakes:
      name: Ang dapat sanang ginawa
      shape:
        - dapat V E S
        - hindi E dapat V S
      notes: should-have-with(dapat) verb-form-after(dapat,PERFECTIVE)
      forms:
        - dapat basahin → dapat binasa
        - dapat gastusin → dapat ginastos
  sentences:
    unreal-past.1:
      say: L2 kung=if | V2 umalis=leave | S2 ako=i | T2 nang=ADVERBIAL [ mas=more ] maaga=early , | V naabutan=catch-transport+PERFECTIVE | E ko=i | X sana=CONDITIONAL@unreal-past-with(sana) | S ang=SUBJECT tren=train .
      also:
        - V E X S L2 V2 S2 T2 / L2 V2 S2 T2 , X V E S / L2 V2 X S2 T2 , V E S
        - kung mas maaga ako umalis, naabutan ko sana ang tren.
        - naabutan ko sana ang tren kung mas maaga ako umalis.
        - X V E S L2 V2 S2 T2
      not: naabutan ko sana > naabutan sana ko @word-before-word(ko,sana) / naabutan akin sana @word-for-this-sense(ko,akin) / pag-abot ko sana @form-needed(PERFECTIVE)
    unreal-past.2:
      say: L2 kung=if | V2 sinunod=follow:sundin+PERFECTIVE | E2 mo=you | X2 [ lang=only ] | S2 ang=SUBJECT resipi=recipe , | X hindi=not | Xb sana=CONDITIONAL@unreal-past-with(sana) | V nasunog=burn-intransitive+PERFECTIVE | S ang=SUBJECT [ mga=PLURAL ] pancake=pancake .
      also:
        - X Xb V S L2 V2 E2 X2 S2 / L2 V2 E2 X2 S2 , Xb X V S / L2 V2 E2 X2 Xb S2 , X V S
        - Xb X V S L2 V2 E2 X2 S2
      not: sinunod mo lang > sundin mo lang @form-needed(PERFECTIVE) / sinunod lang mo @word-before-word(mo,lang) / sinunod ka lang @word-for-this-sense(mo,ka)
    unreal-past.3:
      say: V nakarating=arrive:makarating+PERFECTIVE | X sana=CONDITIONAL@unreal-past-with(sana) | S tayo=we:tayo | T nang=ADVERBIAL [ mas=more ] maaga=early>soon | L2 kung=if | V2 pumili=choose | S2 tayo=we:tayo | O2 ng=OBJECT ibang=other+LINKER ruta=route .
      also:
        - V S X T L2 V2 S2 O2 / L2 V2 S2 O2 , V (X S) T
        - mas maaga sana tayo nakarating kung pumili tayo ng ibang ruta.
        - kung pumili tayo ng ibang ruta, mas maaga sana tayo nakarating.
        - X V S T L2 V2 S2 O2 / L2 V2 S2 O2 , X V S T / L2 V2 X S2 O2 , V S T
    unreal-past.4:
      say: L2 kung=if | X2 hindi=not | V2 dumating=come | S2 ang=SUBJECT helikopter=helicopter , | V nalunod=drown+PERFECTIVE | X [ na=already ] | Xb sana=CONDITIONAL@unreal-past-with(sana) | S ang=SUBJECT mga=PLURAL marino=sailor .
      also: V X Xb S L2 X2 V2 S2
      not: nalunod na sana > nalunod sana na @word-before-word(na,sana) / na nalunod sana @particle-second(na) / pagkalunod na sana @form-needed(PERFECTIVE)
    unreal-past.5:
      say: V nagbitiw=resign+PERFECTIVE | X@particle-second(kaya) kaya=QUESTION+PRESUMPTIVE | S siya=she | L2 kung=if@unreal-condition-with(kung) | C2 mas=more malaki=big>more | S2 ang=SUBJECT ibinayad=pay:ibayad+PERFECTIVE | R2@receiver-marker(sa) [ sa=to kanya=she ] | E2@agent-with(ng) ng=ERGATIVE amo=employer [ niya=her ] ?
      also: V X S L2 C2 S2 E2 R2 / L2 C2 S2 (R2 E2) , V X S
    past-mistakes.1:
      say: V dapat=should@should-have-with(dapat) | Vb binasa=read:basahin+PERFECTIVE | E ko=i | M nang=ADVERBIAL mas=more maingat=carefully | S ang=SUBJECT kontrata=contract .
      also:
        - V Vb E S M / Vb E V (M S)
        - dapat mas maingat ko binasa ang kontrata.
        - V E Vb (M S)
      not: binasa ko > pagbasa ko @verb-form-after(dapat,PERFECTIVE) / nagbasa ko @object-voice / binasa ako @word-for-this-sense(ko,ako)
    past-mistakes.2:
      say: V dapat=should@should-have-with(dapat) | X [ po=POLITE ] | Vb nagpatingin=consult:magpatingin+PERFECTIVE | S kayo=you:kayo | R sa=to doktor=doctor | L2 bago=before | V2 inumin=take-medicine | S2 ang=SUBJECT gamot=medication na=LINKER ito=this .
      also:
        - (V Vb X S / Vb X S V / Vb X V S) R L2 V2 S2 / L2 V2 S2 , V (X Vb) S R
        - V X S Vb R L2 V2 S2 / L2 V2 S2 , V X S Vb R / L2 X V2 S2 , V Vb S R
    past-mistakes.3:
      say: X hindi=not | E natin=we:natin | V dapat=should@should-have-with(dapat) | Vb ginastos=spend+PERFECTIVE | M sa=on muwebles=furniture | S [ ang=SUBJECT ] lahat=all ng=of ipon=savings [ natin=our:natin ] .
      also: (X (E V) / V X E) Vb (M S)
      not: natin dapat ginastos > tayo dapat ginastos @word-for-this-sense(natin,tayo) / natin dapat paggastos @verb-form-after(dapat,PERFECTIVE) / natin dapat gumastos @object-voice
    past-mistakes.4:
      say: V dapat=should@should-have-with(dapat) | Vb binalaan=warn+PERFECTIVE | E ng=ERGATIVE tagagawa=manufacturer | S ang=SUBJECT mga=PLURAL kostumer=customer | M [ tungkol=about:tungkol ] sa=to [ mga=PLURAL ] sirang=faulty+LINKER kable=cable .
      also:
        - Vb V E S M
        - dapat binalaan ng tagagawa ang mga kostumer tungkol sa sirang mga kable.
        - V Vb E M S
      not: binalaan > nagbabala / magbabala @object-voice / pagbabala @verb-form-after(dapat,PERFECTIVE)
    past-mistakes.5:
      say: V dapat=should@should-have-with(dapat) | X [ ba=QUESTION ] | M mas=more mahinahon=calmly | E kong=i+LINKER | Vb sinagot=respond:sagutin+PERFECTIVE | S ang=SUBJECT puna=criticism niya=her ?
      also: V X Vb E M S
    story.1:
      say: V bumalik=return | S si=SUBJECT Ginoong_Silva=mr-silva | P mula=from:mula sa=at mahabang=long+LINKER biyahe=trip | L2 at=and | V2 nadatnan=find:madatnan | E2 niyang=he+LINKER | C2 puno=full ng=of damo=weed | S2 ang=SUBJECT hardin=garden niya=his .
      clauses: 2=main
    story.2:
      say: X pasensiya_na=sorry po=POLITE , | Xb hindi=not | E ko=i | V dapat=should | Vb pinabayaan=neglect+PERFECTIVE | S ang=SUBJECT hardin=garden ninyo=your:ninyo .
    story.3:
      say: T pagkatapos=then , | V natuklasan=discover | E nila=they | S ang=SUBJECT isang=INDEFINITE napakalaking=enormous+LINKER kalabasa=pumpkin | P sa_likod=behind ng=of halamang-bakod=hedge .
    story.4:
      say: L2 kung=if | C2 narito=be:narito+here | S2 ako=i | T2 noon=at-that-time , | V binunot=remove:bunutin | E ko=i | X sana=CONDITIONAL | S ang=SUBJECT halamang=plant+LINKER ito=this | M kasama=with ng=of mga=PLURAL damo=weed .
    story.5:
      say: V nanalo=win | O ng=OBJECT premyo=prize | S ang=SUBJECT kalabasa=pumpkin , | L2 at=and | M2 buong_pagmamalaki=proudly | X2 nang=CHANGE_OF_STATE+LINKER>now | V2 tinatawag=call-name | E2 ni=ERGATIVE Omar=omar | S2 ang=SUBJECT sarili=self | C2 na=LINKER hardinero=gardener .
      clauses: 2=main
  questions:
    - Saan tumubo ang kalabasa? | Sa likod ng halamang-bakod. | Sa tabi ng tarangkahan. | Sa ilalim ng upuan.
    - Bakit nabuhay ang kalabasa? | Pinabayaan ni Omar ang hardin. | Araw-araw itong diniligan ni Omar. | Tinakpan ito ni Ginoong Silva.

getting-things-done:
  title: Pagpapagawa
  patterns:
    having-things-done:
      name: Pagpapagawa sa iba
      shape:
        - ipa+V E ang S
        - magpa+V S ng O
      notes: have-done-with(ipa-) have-done-with(magpa-)
      forms:
        - ayusin → ipaayos, ipinaayos
        - linisin → ipalinis
        - mag-imprenta → magpaimprenta
    making-and-letting:
      name: Pag-uutos o pagpapahintulot sa iba
      shape:
        - ipina+V sa R E ang S
        - pinayagan E S na V
      notes: causative-with(pa-) permission-with(payagan) verb-linker(na)
      forms:
        - baguhin → ipabago
        - maalala → ipaalala
  sentences:
    having-things-done.1:
      say: V ipinaayos=repair:ipaayos+CAUSATIVE@have-done-with(ipa-) | E ko=i | S ang=SUBJECT laptop=laptop [ ko=my ] | P sa=at [ isang=INDEFINITE ] tindahan=store malapit=near:malapit sa=to palengke=market .
      also: V E P S / P E V S
      not: ipinaayos ko > nagpaayos ko / magpaayos ko @object-voice / ipinaayos ako @word-for-this-sense(ko,ako)
    having-things-done.2:
      say: V papipinturahan=paint:papinturahan+CAUSATIVE+FUTURE@have-done-with(pa-) | E namin=we:namin | S ang=SUBJECT kisame=ceiling ng=of kusina=kitchen | T sa=in susunod=next na=LINKER linggo=week .
      also: V E T S / T , V E S / T E V S
    having-things-done.3:
      say: P saan=where | E [ ko=i ] | V@verb-after-clitics puwedeng=can:puwede+LINKER | Vb ipasalin=translate:ipasalin+CAUSATIVE@have-done-with(ipa-) | M sa=into:sa Ingles=english | S ang=SUBJECT diploma=diploma [ ko=my ] ?
      also:
        - P E V Vb S M
      not: ipasalin > ipinasalin / ipinapasalin @verb-form-after(puwede,INFINITIVE) / magpasalin @object-voice
    having-things-done.4:
      say: V dapat=should | X [ po=POLITE ] | E [ ninyong=you:ninyo+LINKER ] | Vb ipalinis=clean-verb:ipalinis+CAUSATIVE@have-done-with(ipa-) | S ang=SUBJECT tsimenea=chimney [ ninyo=your:ninyo ] | T bago=before ang=DEFINITE taglamig=winter .
      also:
        - T , V X E Vb S / V X E Vb T S
        - dapat po ipalinis ninyo ang tsimenea bago ang taglamig.
        - dapat ipalinis po ninyo ang tsimenea bago ang taglamig.
        - dapat po ninyo ipalinis ang tsimenea bago ang taglamig.
    having-things-done.5:
      say: V nagpaimprenta=print:magpaimprenta+CAUSATIVE@have-done-with(magpa-) | S si=SUBJECT Ginang_Novak=ms-novak | O ng=OBJECT [ mga=PLURAL ] bagong=new+LINKER polyeto=brochure | M para=for:para sa=to kumperensiya=conference .
      also:
        - V O S M / M , V (S O)
        - nagpaimprenta si Ginang Novak ng bagong mga polyeto para sa kumperensiya.
        - nagpaimprenta ng bagong mga polyeto si Ginang Novak para sa kumperensiya.
        - V O M S
      not: nagpaimprenta si > nagpaimprenta ni @subject-marker(si) / pagpapaimprenta si @have-done-with(magpa-) / ipinaimprenta si @actor-voice
    making-and-letting.1:
      say: V ipinabago=change:ipabago+CAUSATIVE@causative-with(ipa-) | R sa=to amin=we:amin | E ng=ERGATIVE kliyente=client | S ang=SUBJECT disenyo=design | T nang=ADVERBIAL tatlong=three+LINKER beses=time-occasion .
      also:
        - V (R E) (S T) / V E S R T
        - tatlong beses ipinabago sa amin ng kliyente ang disenyo.
        - tatlong beses ipinabago ng kliyente sa amin ang disenyo.
        - tatlong beses nang ipinabago sa amin ng kliyente ang disenyo.
      not: sa amin > sa kami @form-of-word(kami,amin) / kay amin @word-for-this-sense(sa,kay) / sa atin @inclusive-we(atin,amin)
    making-and-letting.2:
      say: V pinapayagan=let@permission-with(payagan) | S ako=i | E ng=ERGATIVE kasera=landlady [ ko=my ] | L2 na=LINKER | V2 itago=keep-store | S2 ang=SUBJECT bisikleta=bicycle [ ko=my ] | P2 sa=in silong=cellar .
      clauses: 2=O
      also: V S E L2 (V2 P2) S2
      not: na itago > na itinago / na pagtago @form-needed(INFINITIVE) / sa itago @verb-linker(na)
    making-and-letting.3:
      say: T laging=always+LINKER | V ipinapaalala=remember:ipaalala+CAUSATIVE>think@causative-with(ipa-) | R sa=to akin=i | E ng=ERGATIVE himig=melody na=LINKER ito=this | S ang=SUBJECT asawa=wife ko=my .
      also:
        - T V E (R S)
        - T V R S E
    making-and-letting.4:
      say: X huwag=not:huwag+IMPERATIVE | E [ mo=you ] | Xb [ sanang=SOFTENER+LINKER>please ] | V hayaan=let:hayaan@permission-with(hayaan) | S ang=SUBJECT aso=dog [ mo=your ] | L2 na=LINKER | V2 ngatngatin=chew | S2 ang=SUBJECT alpombra=rug .
      clauses: 2=O
      not: na ngatngatin > na nginatngat / na pagngatngat @form-needed(INFINITIVE) / sa ngatngatin @verb-linker(na)
    making-and-letting.5:
      say: T kahapon=yesterday , | V pinayagan=let@permission-with(payagan) | E nina=ERGATIVE+PLURAL Sara=sara at=and Omar=omar | S ang=SUBJECT anak=daughter:anak [ nila=their ] | L2 na=LINKER | V2 palamutian=decorate | S2 ang=SUBJECT cake=cake .
      clauses: 2=O
      also:
        - V E S L2 V2 S2 T / V (T E) S L2 V2 S2 / V E S T L2 V2 S2
        - kahapon, pinayagan nina Omar at Sara ang anak nila na palamutian ang cake.
        - pinayagan nina Omar at Sara ang anak nila na palamutian ang cake kahapon.
    story.1:
      say: V ipinalinis=clean-verb:ipalinis+CAUSATIVE | E ni=ERGATIVE Omar=omar | S ang=SUBJECT kaisa-isa=only-adj:kaisa-isa niyang=his+LINKER amerikana=suit | M para=for:para sa=to konsiyerto=concert ng=of paaralan=school .
    story.2:
      say: L2 bago=before | V2 umalis=leave , | V hinayaan=let:hayaan | E niyang=he+LINKER | V3 kumain=eat | O3 ng=OBJECT seresa=cherry | S3 ang=SUBJECT anak=daughter:anak | P3 sa=on kandungan=lap niya=his .
      clauses: 3=O
    story.3:
      say: V lumitaw=appear | S ang=SUBJECT pulang=red+LINKER mantsa=stain | P sa=on amerikana=suit>jacket niya=his , | L2 at=and | V2 pinatayo=stand:patayuin+CAUSATIVE | S2 siya=he | E2 ni=ERGATIVE Sara=sara | M2 nang=ADVERBIAL hindi_gumagalaw=still-motionless .
      clauses: 2=main
    story.4:
      say: M mahinahong=calmly+LINKER | V nagkabit=pin-verb:magkabit | S si=SUBJECT Sara=sara>she | O ng=OBJECT tulip=tulip | P sa=at ibabaw=over:ibabaw ng=of mantsa=stain .
    story.5:
      say: P sa=at konsiyerto=concert , | V sinabi=say | E ng=ERGATIVE mga=PLURAL katrabaho=colleague ni=of:ni Omar=omar | L2 na=that-clause | T2 noon=at-that-time>never | X2 lang=only | S2 siya=he | V2 nagmukhang=look-seem+LINKER | C2 ganoon=so-degree kaelegante=elegant .
      clauses: 2=O
  questions:
    - Saan nanggaling ang mantsa? | Sa seresa. | Sa sopas na kamatis. | Sa pulang pintura.
    - Paano nilutas ni Sara ang problema? | Tinakpan niya ang mantsa. | Nilabhan niya ang amerikana. | Humiram siya ng amerikana.

cause-and-effect:
  title: Sanhi at bunga
  patterns:
    degree-and-result:
      name: Pagsasabi kung gaano katindi ang epekto
      shape: napaka+C ng S kaya V …
      notes: degree-result-with(kaya) fixed-pair(napaka-,ng)
      forms:
        - maalat → napakaalat
        - makapal → napakakapal
        - marami → napakarami
    growing-together:
      name: Dalawang bagay na sabay na nagbabago
      shape: habang V S , lalong V S
      notes: the-more-with(habang,lalo) imperfective-for-ongoing
      forms:
        - malaki → lumalaki
        - mataas → tumataas
  sentences:
    degree-and-result.1:
      say: C napakaalat=very+salty | S ng=of sopas=soup | L2 kaya=so@degree-result-with(kaya) | V2 walang=none+LINKER>nobody | V2b makakain=can+eat | O2 [ nito=it ] .
      clauses: 2=main
      not: sopas kaya > sopas kaysa / sopas kundi / sopas iyan @degree-result-with(kaya)
    degree-and-result.2:
      say: C napakakapal=very+dense | S ng=of hamog=fog | L2 kaya=so@degree-result-with(kaya) | X2 hindi=not | E2 namin=we:namin | V2 makita=can+see | S2 ang=SUBJECT tulay=bridge .
      clauses: 2=main
      not: ng hamog kaya > sa hamog kaya @fixed-pair(napaka-,ng) / ng hamog kaysa / ng hamog kundi @degree-result-with(kaya)
    degree-and-result.3:
      say: C napakalakas=very+strength:lakas>so-degree+confidently | S ng=of kumpiyansa=confidence>confidently niya=her>she | M sa=in pagsasalita=speak+VERBAL_NOUN | L2 kaya=so@degree-result-with(kaya) | V2 naniwala=believe | S2 ang=SUBJECT mga=PLURAL mamumuhunan=investor | O2 sa=in bawat=every salita=word .
      clauses: 2=main
      also: C S M L2 V2 O2 S2
    degree-and-result.4:
      say: C sobrang=too:sobra+LINKER>such nakakapagod=exhausting | S ang=SUBJECT araw=day na=LINKER iyon=that | L2 kaya=so@degree-result-with(kaya) | V2 nakatulog=fall-asleep | S2 ako=i | T2 habang=while naghahapunan=dine>dinner .
      clauses: 2=main
      also:
        - C S L2 T2 , V2 S2
        - C S L2 S2 V2 T2
        - sobrang nakakapagod ang araw kaya nakatulog ako habang naghahapunan.
        - sobrang nakakapagod na araw iyon kaya nakatulog ako habang naghahapunan.
        - sobrang nakakapagod ang araw kaya nakatulog na ako habang naghahapunan.
    degree-and-result.5:
      say: C napakarami=very+many | S ng=of [ mga=PLURAL ] aplikante=candidate | L2 kaya=so@degree-result-with(kaya) | V2 tumagal=last-verb | T2 nang=for-duration:nang buong=whole+LINKER>all linggo=week | S2 ang=SUBJECT [ mga=PLURAL ] interbyu=job-interview .
      clauses: 2=main
      also:
        - C S L2 V2 S2 T2
        - napakarami ng mga aplikante kaya buong linggo tumagal ang mga interbyu.
      not: kaya tumagal > tumagal kaya @linker-between-clauses / kaysa tumagal / iyan tumagal @degree-result-with(kaya)
    growing-together.1:
      say: L2 habang=while@the-more-with(habang,lalo) | V2 nagsasanay=practice-verb | S2 ako=i , | M [ lalong=all-the-more+LINKER>more ] | V lumalakas=grow:lumakas>confidently | S ang=SUBJECT loob=inside>confidently kong=my+LINKER>i | Vb magsalita=speak .
      also: M V S Vb L2 V2 S2
      not: lalong > pinaka / kasing / kaysa @the-more-with(habang,lalo)
    growing-together.2:
      say: L2 habang=while@the-more-with(habang,lalo) | V2 lumalaki=grow>big | S2 ang=SUBJECT utang=loan , | M [ lalong=all-the-more+LINKER>more ] | V tumataas=rise>high | S ang=SUBJECT buwanang=monthly+LINKER bayad=payment .
      also:
        - M V S L2 V2 S2
        - L2 V S2 , M V2 S / M V2 S L2 V S2
      not: habang lumalaki > habang paglaki / habang lumaki @verb-form-after(habang,IMPERFECTIVE) / lumalaki habang @linker-first
    growing-together.3:
      say: L2 habang=while@the-more-with(habang,lalo) | V2 kinukusot=rub | X2 [ po=POLITE ] | E2 ninyo=you:ninyo | S2 ang=SUBJECT mata=eye [ ninyo=your:ninyo ] , | M lalo=all-the-more>more | S itong=it+LINKER>they | V kakati=itch+FUTURE .
      also:
        - L2 V2 E2 S2 , M X2 S V / L2 V2 E2 X2 S2 , M S V / M X2 S V L2 V2 E2 S2
        - L2 V2 X2 E2 S2 , V S M
    growing-together.4:
      say: L2 habang=while@the-more-with(habang,lalo) | V2 kumakaunti=diminish:kumaunti>less | S2 ang=SUBJECT plastik=plastic | L3 na=RELATIVE | V3 ginagamit=use | E3 natin=we:natin , | M [ lalong=all-the-more+LINKER>less ] | V nababawasan=diminish>less | S ang=SUBJECT pinsala=damage>harm-verb | R sa=to kalikasan=environment .
      clauses: 3=in-S2
      also:
        - M V S R L2 V2 S2 L3 V3 E3
        - habang kumakaunti ang ginagamit natin na plastik, lalong nababawasan ang pinsala sa kalikasan.
        - lalong nababawasan ang pinsala sa kalikasan habang kumakaunti ang ginagamit natin na plastik.
        - L2 V S2 L3 V3 E3 , M V2 S R / M V2 S R L2 V S2 L3 V3 E3
        - habang nababawasan ang ginagamit natin na plastik, lalong kumakaunti ang pinsala sa kalikasan.
        - habang kumakaunti ang ginagamit na plastik, lalong nababawasan ang pinsala natin sa kalikasan.
    growing-together.5:
      say: L2 habang=while@the-more-with(habang,lalo) | V2 tumatagal=last-verb | S2 ang=SUBJECT tagtuyot=drought , | M [ lalong=all-the-more+LINKER>more ] | V nagmamahal=become+expensive:magmahal | S ang=SUBJECT trigo=wheat .
      also:
        - M V S L2 V2 S2
        - L2 M V2 S2 , V S
      not: habang tumatagal > habang pagtagal / habang tatagal @verb-form-after(habang,IMPERFECTIVE) / kaysa tumatagal @the-more-with(habang,lalo)
    story.1:
      say: V umakyat=climb | M nang=ADVERBIAL napakataas=very+high-adv | P sa=on puno_ng_pino=pine-tree | S ang=SUBJECT pusa=cat ni=of:ni Ginoong_Silva=mr-silva | L2 kaya=so | V2 walang=none+LINKER>nobody | V2b makaabot=can+reach:makaabot | O2 dito=it .
      clauses: 2=main
    story.2:
      say: L2 habang=while | V2 lumalakas=grow:lumakas>loudly | S2 ang=SUBJECT sigaw=shout:sigaw ng=of mga=PLURAL kapitbahay=neighbor , | M lalo=all-the-more>more | S itong=it+LINKER | V gumagapang=crawl | Mb palayo=away>far | P sa=on sanga=branch .
    story.3:
      say: V umakyat=climb | P sa=on puno=tree | S si=SUBJECT Leo=leo , | L2 pero=but | M2 sa=because-of:sa sobrang=too:sobra+LINKER>so-degree takot=scared , | X2 hindi=not | S2 siya=he | V2 makagalaw=can+move .
      clauses: 2=main
    story.4:
      say: V humikab=yawn | S ang=SUBJECT pusa=cat , | V2 hinakbangan=step-verb:hakbangan | S2 siya=he , | L3 at=and | V3 bumaba=descend | M3 para=so-that maghapunan=dine>dinner .
      clauses: 2=main 3=main
    story.5:
      say: V nagdala=bring | O ng=OBJECT hagdan=ladder | S si=SUBJECT Ginoong_Silva=mr-silva | L2 at=and | V2 nangakong=promise+LINKER | X3 hindi=not | V3 magsasabi=tell:magsabi | R3 sa=to sinumang=anyone+LINKER mamamahayag=journalist .
      clauses: 2=main 3=O2
  questions:
    - Bakit hindi makagalaw si Leo? | Natatakot siya. | Nasugatan siya. | Sumabit ang damit niya.
    - Sino ang nangailangan ng hagdan sa huli? | Si Leo. | Ang pusa. | Ang anak ng kapitbahay.

in-what-order:
  title: Alin ang nauna
  patterns:
    earlier-past:
      name: Ang nangyari na bago pa
      shape: nang V S , V na S
      notes: earlier-past-with(na) when-with(nang) perfective-for-whole
    time-limits:
      name: Pagsasabi kung kailan nagsisimula o nagtatapos
      shape:
        - V S sa sandaling V S
        - V S hanggang V S
        - hindi V hangga't hindi V
      notes: as-soon-as-with(sa_sandaling) until-with(hanggang) until-with(hangga't_hindi)
  sentences:
    earlier-past.1:
      say: L2 nang=when-link:nang | V2 makarating=reach | S2 ako=i | P2 sa=at embahada=embassy , | V nagsara=close:magsara | X na=already@earlier-past-with(na) | S [ ito=it ] .
      also: V X S L2 V2 S2 P2 / L2 S2 V2 P2 , V X S
      not: nagsara na > na nagsara @particle-second(na) / magsara na / pagsasara na @form-needed(PERFECTIVE)
    earlier-past.2:
      say: V napagtanto=realize | E ni=ERGATIVE Mia=mia | L2 na=that-clause | V2 nagkamali=misunderstand:magkamali+PERFECTIVE@perfective-for-whole | X2 [ pala=EMPHASIS ] | S2 siya=she | O2 ng=OBJECT intindi=understand:intindi>misunderstand | R2 sa=to tanong=question ng=of kliyente=client .
      clauses: 2=O
      also: V E L2 V2 S2 X2 O2 R2
    earlier-past.3:
      say: L2 nang=when-link:nang | V2 dumating=arrive | S2 ang=SUBJECT tubero=plumber , | V naayos=fix:maayos | X na=already@earlier-past-with(na) | E namin=we:namin | S ang=SUBJECT tagas=leak-noun .
      also: V X E S L2 V2 S2
      not: naayos na namin > naayos namin na @word-before-word(na,namin) / na naayos namin @particle-second(na) / ayusin na namin @form-needed(PERFECTIVE)
    earlier-past.4:
      say: V nakagamit=use:makagamit+EXPERIENTIAL | S ka=you | X na=already>ever@earlier-past-with(na) | Xb [ ba=QUESTION ] | O ng=OBJECT mikroskopyo=microscope | L2 bago=before | S2 [ ka=you ] | V2 nagsimulang=start+LINKER | V2b mag-aral=study | O2 ng=OBJECT biyolohiya=biology ?
      also: L2 S2 V2 V2b O2 , V S X Xb O
      not: nakagamit ka na > nakagamit na ka @word-before-word(ka,na) / makagamit ka na @form-needed(PERFECTIVE) / nakagamit mo na @word-for-this-sense(ka,mo)
    earlier-past.5:
      say: C galit_na_galit=furious | S ang=SUBJECT mga=PLURAL pasahero=passenger | L2 dahil=because | V2 naglaho=vanish+PERFECTIVE@perfective-for-whole | S2 ang=SUBJECT [ mga=PLURAL ] gamit=belongings nila=their .
      also: L2 V2 S2 , C S
    time-limits.1:
      say: V tatawagan=call:tawagan+FUTURE | S kita=i+you:kita | T agad=immediately | L2 sa_sandaling=as-soon-as@as-soon-as-with(sa_sandaling) | V2 matapos=end-verb | S2 ang=SUBJECT seminar=seminar .
      also:
        - L2 V2 S2 , V (S T) / V T S L2 V2 S2
        - agad kita tatawagan sa sandaling matapos ang seminar.
        - V S L2 V2 S2 / L2 V2 S2 , V S ~T
        - L2 V2 S2 , T S V
      not: sa_sandaling matapos > matapos sa_sandaling @linker-first / sa_sandaling pagtatapos @form-needed(INFINITIVE) / sa_sandaling kailan matapos @word-not-needed(kailan)
    time-limits.2:
      say: V haluin=stir+IMPERATIVE | E [ mo=you ] | M nang=ADVERBIAL marahan=gently | S ang=SUBJECT timpla=mixture | L2 hanggang=until@until-with(hanggang) [ sa=to ] | V2 maging=become | C2 pino=smooth | S2 [ ito=it ] .
      also: V E S M L2 V2 C2 S2 / V E M L2 V2 C2 S
      not: maging pino > naging pino / nagiging pino @verb-form-after(hanggang,INFINITIVE) / pino maging @complement-after-verb
    time-limits.3:
      say: L2 sa_sandaling=as-soon-as@as-soon-as-with(sa_sandaling) | V2 lumabas=appear:lumabas | S2 ang=SUBJECT konduktor=conductor , | V nagsimulang=begin+LINKER | Vb pumalakpak=clap | S ang=SUBJECT [ mga=PLURAL ] manonood=audience .
      also: V Vb S L2 V2 S2
    time-limits.4:
      say: X hindi=not | Xb [ po=POLITE ] | E namin=we:namin | V masisimulan=can+start:simulan | S ang=SUBJECT proyekto=project | L2 hangga't=until:hangga't@until-with(hangga't_hindi) | X2 hindi=not | E2 [ namin=we:namin ] | V2 natatanggap=receive:matanggap | S2 ang=SUBJECT bayad=payment .
      also: L2 X2 E2 V2 S2 , X Xb E V S / L2 X2 Xb E2 V2 S2 , X E V S / X E V S L2 X2 Xb E2 V2 S2
      not: hangga't hindi namin > hangga't wala namin / hangga't huwag namin @until-with(hangga't_hindi) / hangga't hindi kami @word-for-this-sense(namin,kami)
    time-limits.5:
      say: M matiyagang=patiently+LINKER | V naghintay=wait | S ang=SUBJECT mga=PLURAL tatawid=pedestrian:tatawid | L2 hanggang=until@until-with(hanggang) [ sa=to ] | V2 maging=become | C2 berde=green | S2 ang=SUBJECT ilaw-trapiko=traffic-light .
      also: L2 V2 C2 S2 , M V S
    story.1:
      say: V ginawa=do>work | E ni=ERGATIVE Nina=nina | S ang=SUBJECT tesis=thesis niya=her | L2 hanggang=until sa=to | M2 biglang=suddenly+LINKER | V2 masira=break-down | S2 ang=SUBJECT laptop=laptop niya=her | T2 nang=at:nang madaling-araw=dawn .
    story.2:
      say: X hindi=not | Xb pa=yet | S siya=she | V nakakagawa=make:makagawa | O ng=OBJECT backup=backup | T kahit_minsan=ever>never , | L2 kaya=so | M2 umiiyak=cry>tear | S2 siyang=she+LINKER | V2 tumawag=call | R2 kay=to:kay Tom=tom .
      clauses: 2=main
    story.3:
      say: V2 pagkarinig=hear:pagkarinig na=LINKER pagkarinig=hear:pagkarinig>as-soon-as@doubling | E2 ni=ERGATIVE Tom=tom | O2 sa=OBJECT balita=news , | V dinalhan=bring:dalhan | E niya=he | S ito=she:ito | O ng=OBJECT nakaimprentang=print:nakaimprenta+LINKER kopya=copy .
    story.4:
      say: V nakalimutan=forget | X na=already | E ni=ERGATIVE Nina=nina>she | L2 na=that-clause | V2 pinadalhan=send:padalhan | E2 niya=she | S2 ito=he:ito | O2 ng=OBJECT burador=draft | T2 noong=on:noong+PAST Linggo=sunday .
      clauses: 2=O
    story.5:
      say: V wala=nothing | S akong=i+LINKER | Vb naintindihan=understand , | L2 pero=but | M2 buong_pagmamalaki=proudly | E2 ko=i | S2 itong=it+LINKER | V2@verb-after-clitics ipinapakita=show | R2 sa=to bawat=every kostumer=customer !
      clauses: 2=main
  questions:
    - Ano ang nakalimutan ni Nina? | Na may burador si Tom. | Ang password niya. | Ang petsa ng pagsusulit niya.
    - Ano ang ginagawa ni Tom sa tesis? | Ipinapakita sa mga kostumer. | Itinatama ang mga mali. | Sinusulatan ng mga resipi.

making-a-case:
  title: Pangangatwiran
  patterns:
    adding-a-point:
      name: Pagdaragdag ng mas mabigat na punto
      shape: hindi lang C S kundi C din
      notes: not-only-with(hindi_lang,kundi) particle-after-focus(din) particle-before-focus(pati)
    one-or-none:
      name: Isa sa dalawa, o wala sa dalawa
      shape:
        - … o …
        - hindi … ni …
      notes: either-or-with(o) neither-nor-with(ni)
  sentences:
    adding-a-point.1:
      say: X hindi=not lang=only@not-only-with(hindi_lang,kundi) | C maginhawa=cozy | S ang=SUBJECT apartment=apartment na=LINKER ito=this | L2 kundi=but-rather>but | C2 abot-kaya=affordable | X2 rin=also .
      clauses: 2=main
      also:
        - X C L2 C2 X2 S / X C2 S L2 C X2 / S , X C L2 C2 X2
        - X C2 L2 C X2 S
        - X C S , C2 X2 / X C , C2 X2 S / X C2 S , C X2 ~L2
        - hindi lang maginhawa na apartment ito kundi abot-kaya rin.
        - hindi lang ito maginhawa na apartment kundi abot-kaya rin.
      not: kundi abot-kaya rin > kundi rin abot-kaya @particle-after-focus(rin) / kaysa abot-kaya rin / kung abot-kaya rin @not-only-with(hindi_lang,kundi)
    adding-a-point.2:
      say: X hindi=not lang=only@not-only-with(hindi_lang,kundi) | C mas=more malinis=clean | S ang=SUBJECT enerhiyang=energy:enerhiya+LINKER solar=solar | L2 kundi=but-rather>but | C2 mas=more mura=cheap | X2 rin=also | M2 kaysa=than sa=OBLIQUE karbon=coal .
      clauses: 2=main
      also:
        - X C L2 C2 X2 (S M2) / X C (S M2) L2 C2 X2 / X C2 S L2 C X2 M2 / S , X C L2 C2 X2 M2
        - X C S , C2 X2 M2 / X C , C2 X2 (S M2) / X C (S M2) , C2 X2 ~L2
        - hindi lang mas malinis ang enerhiyang solar kundi mas mura rin kaysa karbon.
        - hindi lang mas malinis ang enerhiyang solar kundi mas mura rin sa karbon.
        - hindi lang mas malinis ang enerhiyang solar sa karbon kundi mas mura rin.
        - hindi lang mas malinis kundi mas mura rin ang enerhiyang solar sa karbon.
        - hindi lang mas malinis kundi mas mura rin sa karbon ang enerhiyang solar.
    adding-a-point.3:
      say: X hindi=not | Xb lang=only@not-only-with(hindi_lang,kundi) | E ninyo=you:ninyo | V natukoy=identify | S ang=SUBJECT problema=problem | L2 kundi=but-rather>but | V2 nakahanap=find:makahanap | X2 din=also | S2 kayo=you:kayo | O2 ng=OBJECT solusyon=solution .
      clauses: 2=main
      also:
        - X E Xb V S L2 V2 X2 S2 O2
        - X (Xb E) V S , V2 X2 S2 O2 ~L2
        - X (Xb E) V S L2 V2 X2 O2 ~S2
      not: hindi lang ninyo > hindi lang inyo @word-for-this-sense(ninyo,inyo) / lang hindi ninyo @particle-second(lang) / wala lang ninyo @not-only-with(hindi_lang,kundi)
    adding-a-point.4:
      say: V pinoprotektahan=protect | E ng=ERGATIVE [ mga=PLURAL ] bakuna=vaccine | X hindi=not lang=only@not-only-with(hindi_lang,kundi) | S ang=SUBJECT mga=PLURAL anak=child:anak natin=our:natin | L kundi=but-rather>but [ pati=also:pati@particle-before-focus(pati) ] | Sb ang=SUBJECT buong=whole+LINKER komunidad=community .
      also:
        - hindi lang ang mga anak natin ang pinoprotektahan ng mga bakuna kundi pati buong komunidad.
        - X V E S L Sb
        - hindi lang mga anak natin ang pinoprotektahan ng mga bakuna kundi pati ang buong komunidad.
        - hindi lang mga anak natin ang pinoprotektahan ng mga bakuna kundi pati buong komunidad.
        - hindi lang ang mga anak natin kundi pati buong komunidad ang pinoprotektahan ng mga bakuna.
        - pinoprotektahan ng mga bakuna hindi lang ang mga anak natin kundi pati buong komunidad.
      not: kundi pati > pati kundi @word-before-word(kundi,pati) / kaysa pati / kung pati @not-only-with(hindi_lang,kundi)
    adding-a-point.5:
      say: X hindi=not | E@clitic-second ko=my | Xb lang=only@not-only-with(hindi_lang,kundi) | S siya=she | C katrabaho=colleague | L2 kundi=but-rather>but | C2 pinakamatalik=most+close-adj:matalik na=LINKER kaibigan=friend | X2 din=also .
      clauses: 2=main
      also:
        - hindi lang siya katrabaho ko kundi pinakamatalik na kaibigan din.
        - hindi ko lang siya katrabaho kundi pinakamatalik din na kaibigan.
        - hindi lang siya katrabaho kundi pinakamatalik na kaibigan ko din.
        - hindi lang siya katrabaho kundi pinakamatalik ko din na kaibigan.
        - hindi lang siya katrabaho kundi pinakamatalik na kaibigan din.
        - hindi lang siya katrabaho kundi pinakamatalik ko na kaibigan din.
        - X E Xb S C , C2 X2 ~L2
    one-or-none.1:
      say: V puwede=can:puwede | E nating=we:natin+LINKER | Vb ipagpaliban=postpone | S ang=SUBJECT kumperensiya=conference | L2 o=or@either-or-with(o) [ kaya=either:kaya ] | V2 idaos=hold-event | S2 [ ito=it ] | M2 online=online .
      clauses: 2=main
      also:
        - V E V2 (S M2) L2 Vb S2 / V E Vb L2 V2 (M2 S)
        - V E Vb S L2 M2 S2 V2
      not: o kaya > kaya o @word-before-word(o,kaya) / ni kaya / alinman kaya @either-or-with(o)
    one-or-none.2:
      say: V wala=not:wala+have | S akong=i+LINKER | O oras=time | L ni=nor@neither-nor-with(ni) | Ob lakas=energy | M [ para=so-that ] makipagtalo=argue:makipagtalo>argument-quarrel .
      also: V S Ob L O M
      not: wala akong > hindi akong / hindi may akong @absence-with(wala) / wala kong @word-for-this-sense(ako,ko)
    one-or-none.3:
      say: V puwede=can:puwede | X [ po=POLITE ] | E ninyong=you:ninyo+LINKER | Vb isumite=submit | S ang=SUBJECT aplikasyon=application [ ninyo=your:ninyo ] | M online=online | L o=or@either-or-with(o) | Mb [ nang=ADVERBIAL ] personal=in-person:personal .
      also:
        - V X E Vb S Mb L M / V X E Vb (M L Mb / Mb L M) S
        - puwede po ninyong isumite ang aplikasyon ninyo nang online o personal.
      not: online o > o online / online kundi / online alinman @either-or-with(o)
    one-or-none.4:
      say: X hindi=not>neither | V sumagot=answer | R sa=to reklamo=complaint ko=my | S ang=SUBJECT nagbebenta=seller , | L ni=nor@neither-nor-with(ni) | Sb ang=SUBJECT tagagawa=manufacturer .
      also: X V (S L Sb / Sb L S) R / X V (R Sb) , L S / X V S R , L Sb
    one-or-none.5:
      say: X [ maaaring=may:maaari+LINKER>either ] | C sira=faulty | S ang=SUBJECT termometrong=thermometer+LINKER ito=this | L2 o=or@either-or-with(o) [ kaya=either:kaya ] | C2 mataas=high | S2 ang=SUBJECT lagnat=fever mo=your .
      clauses: 2=main
      also: X C2 S2 L2 C S / C S L2 X C2 S2
    story.1:
      say: X hindi=not lang=only | C milokoton=peach | S ang=SUBJECT sangkap=ingredient>contain ng=of bagong=new+LINKER panghimagas=dessert ni=of:ni Tom=tom | L2 kundi=but-rather>but pati=also:pati | C2 oliba=olive .
      clauses: 2=main
    story.2:
      say: X hindi=not>neither | V makakain=can+eat | O ng=OBJECT higit=more:higit sa=than:sa isang=one+LINKER kutsara=spoonful | S si=SUBJECT Mia=mia , | L ni=nor | Sb si=SUBJECT Leo=leo .
    story.3:
      say: X@comment-first sa_totoo_lang=frankly , | V kailangan=must | E mong=you+LINKER | Vb baguhin=change | S ang=SUBJECT resipi=recipe | L2 o=or kaya=either:kaya | V2 humanap=find:humanap | O2 ng=OBJECT mas=more matatapang=brave+PLURAL na=LINKER kaibigan=friend .
      clauses: 2=main
    story.4:
      say: M medyo=slightly | V nagtampo=offended | S si=SUBJECT Tom=tom , | L2 kaya=so | V2 nagdagdag=add:magdagdag | S2 siya=he | O2 ng=OBJECT kaunting=a-little+LINKER suka=vinegar | L3 at=and | V3 inihain=serve | S3 ang=SUBJECT panghimagas=dessert | M3 bilang=as salad=salad .
      clauses: 2=main 3=main
    story.5:
      say: V kinain=eat:kainin | E ng=ERGATIVE mga=PLURAL kaibigan=friend niya=his | S ang=SUBJECT lahat=everything | L2 at=and | V2 tinawag=call-name | S2 siyang=he+LINKER | C2 henyo=genius .
      clauses: 2=main
  questions:
    - Ano ang idinagdag ni Tom sa putahe? | Suka. | Pulot. | Krema.
    - Ano ang tingin nina Mia at Leo sa salad? | Gustong-gusto nila ito. | Masyado itong maasim. | Masyado itong matamis.

adding-detail:
  title: Pagdaragdag ng detalye
  patterns:
    owner-or-place:
      name: Paglalarawan ayon sa pag-aari o lugar
      shape:
        - O na ang S ay V
        - S kung saan S V
      notes: whose-with(na_ang) where-clause-with(kung_saan)
    extra-information:
      name: Pagsisingit ng dagdag na impormasyon
      shape: S , na … , ay V
      notes: extra-information relative-with(na) topic-marker(ay)
  sentences:
    owner-or-place.1:
      say: V may=have:may | O katrabaho=colleague | S ako=i | L2 na=RELATIVE>whose-link@whose-with(na_ang) | S2 ang=SUBJECT anak=daughter:anak ay=TOPIC | V2 tumutugtog=play-music | O2 ng=OBJECT cello=cello .
      clauses: 2=in-O
      also:
        - may katrabaho ako na tumutugtog ng cello ang anak.
        - may katrabaho ako na tumutugtog ang anak ng cello.
      not: na ang anak > kanino ang anak / sino ang anak / na ni anak @whose-with(na_ang)
    owner-or-place.2:
      say: C ito=this | S ang=SUBJECT kubo=cottage | L2 kung=whether saan=where-link:saan@where-clause-with(kung_saan) | E2@clitic-cluster namin=we:namin | M2 magkasamang=together+LINKER | V2 pinalipas=spend-time:palipasin | S2 ang=SUBJECT una=first naming=our:namin+LINKER tag-araw=summer .
      clauses: 2=in-S
      also: C S L2 M2 V2 E2 S2
      not: kung saan > kung nasaan @word-for-this-sense(saan,nasaan) / saan kung / kapag saan @where-clause-with(kung_saan)
    owner-or-place.3:
      say: V makakatanggap=receive+FUTURE | O ng=OBJECT danyos=compensation | S ang=SUBJECT [ mga=PLURAL ] pasaherong=passenger+RELATIVE@whose-with(-ng) | V2 nakansela=cancel:makansela | S2 ang=SUBJECT flight=flight .
      clauses: 2=in-S
      also: V S V2 S2 O
    owner-or-place.4:
      say: V may=have:may alam=know | X [ po=POLITE ] | Xb [ ba=QUESTION ] | S kayong=you:kayo+LINKER | O lugar=place | L2 kung=whether saan=where-link:saan@where-clause-with(kung_saan) | S2@clitic-cluster [ ako=i ] | V2 puwedeng=can:puwede+LINKER | V2b umupa=rent-verb | O2 ng=OBJECT scooter=scooter ?
      clauses: 2=in-O
      also: V X Xb S O L2 V2 V2b S2 O2
      not: kung saan > kung nasaan @word-for-this-sense(saan,nasaan) / saan kung / kapag saan @where-clause-with(kung_saan)
    owner-or-place.5:
      say: V kinapanayam=interview-verb | E ni=ERGATIVE Leo=leo | S ang=SUBJECT [ isang=INDEFINITE ] may-akda=author | L2 na=RELATIVE>whose-link@whose-with(na_ang) | S2 ang=SUBJECT unang=first+LINKER nobela=novel ay=TOPIC | V2 naging=become | C2@complement-after-verb bestseller=bestseller .
      clauses: 2=in-S
      also:
        - kinapanayam ni Leo ang isang may-akda na naging bestseller ang unang nobela.
        - kinapanayam ni Leo ang may-akda na ang unang nobela ay naging isang bestseller.
        - kinapanayam ni Leo ang may-akda na naging isang bestseller ang unang nobela.
    extra-information.1:
      say: V inayos=repair | E ng=ERGATIVE kapitbahay=neighbor ko=my , | L2 na=RELATIVE@extra-information | C2 [ isang=INDEFINITE ] retiradong=retired+LINKER inhinyero=engineer , | S ang=SUBJECT teleskopyo=telescope ko=my .
      clauses: 2=in-E
      also:
        - V S E , L2 C2
        - inayos ng retiradong inhinyero na kapitbahay ko ang teleskopyo ko.
        - inayos ang teleskopyo ko ng retiradong inhinyero na kapitbahay ko.
      not: na isang > sino isang / alin isang / kung isang @relative-with(na)
    extra-information.2:
      say: S@topic-first ang=SUBJECT lumang=old+LINKER gilingan=mill , | L2 na=RELATIVE@extra-information | T2 ilang=several+LINKER dekadang=decade+LINKER | C2 bakante=empty:bakante , | L ay=TOPIC@topic-marker(ay) | C [ isang=INDEFINITE ] museo=museum | X [ na=CHANGE_OF_STATE ] | T ngayon=now .
      clauses: 2=in-S
      also:
        - S , L2 T2 C2 , T L C X
        - (C X T / T , C X) S , L2 T2 C2 ~L
        - S , L2 T2 C2 , L T C X / T , S , L2 T2 C2 , L C X
    extra-information.3:
      say: V tinawag=call-name | E ni=ERGATIVE Ginang_Novak=ms-novak , | L2 na=RELATIVE@extra-information | T2 bihirang=seldom+LINKER | V2 pumuri=praise , | C na=LINKER obra_maestra=masterpiece | S ang=SUBJECT guhit=sketch ko=my .
      clauses: 2=in-E
      also:
        - V C E , L2 T2 V2 , S / V E , L2 T2 V2 , S C
        - V C S E , L2 T2 V2
      not: na bihirang pumuri > sino bihirang pumuri / alin bihirang pumuri @relative-with(na) / na bihirang pagpuri @actor-voice
    extra-information.4:
      say: S@topic-first ang=SUBJECT telang=fabric+LINKER ito=this , | L2 na=RELATIVE@extra-information | V2 binili=buy:bilhin | E2 ko=i | P2 sa=in India=india , | L ay=TOPIC@topic-marker(ay) | V kinulayan=dye | M gamit=by:gamit ang=DEFINITE kamay=hand .
      clauses: 2=in-S
      also:
        - V (M S-L2-V2-E2-P2) ~L
        - S , L2 P2 E2 V2 , L V M / S , L2 V2 E2 P2 , L M V
        - M , V S , L2 V2 E2 P2 / V M S , L2 P2 E2 V2 ~L
      not: na binili ko > alin binili ko @relative-with(na) / na bumili ko @object-voice / na binili ako @word-for-this-sense(ko,ako)
    extra-information.5:
      say: T madalas=often | V bumalik=return | S si=SUBJECT Leo=leo | P sa=to Cairo=cairo , | L2 kung=whether saan=where-link:saan@extra-information | S2@clitic-cluster siya=he | T2 dating=once-formerly+LINKER | V2 nag-aral=study | O2 ng=OBJECT pamamahayag=journalism .
      clauses: 2=in-P
      also:
        - T S V P , L2 S2 T2 V2 O2 / T V P S , L2 S2 T2 V2 O2
        - T (V S) P , L2 T2 V2 S2 O2
    story.1:
      say: S@topic-first si=SUBJECT Mia=mia , | L2 na=RELATIVE | V2 mahilig=adore | O2 sa=to mga=PLURAL lumang=old+LINKER libro=book , | L ay=TOPIC | V nakakita=find:makakita | O ng=OBJECT litrato=photo | P sa=in isa=one sa=among:sa mga=PLURAL ito=this>they | Pb sa=at palengke=market .
      clauses: 2=in-S
    story.2:
      say: V makikita=can+see>show | P roon=there>it | S ang=SUBJECT isang=INDEFINITE dalaga=young+woman:dalaga | Pb sa=on beranda=porch ng=of bahay=house | L2 kung=whether saan=where-link:saan | V2 nakatira=live:nakatira | S2 si=SUBJECT Ginoong_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: V dinala=bring:dalhin | E ni=ERGATIVE Mia=mia | S ang=SUBJECT litrato=photo | R kay=to:kay Ginoong_Silva=mr-silva , | L2 na=RELATIVE | M2 tahimik=silently>silence na=LINKER | V2 tumitig=gaze | O2 dito=it .
      clauses: 2=in-R
    story.4:
      say: C ito=this | S ang=SUBJECT asawa=wife ko=my , | L2 na=RELATIVE>whose-link | S2 ang=SUBJECT paboritong=favorite+LINKER libro=book ay=TOPIC | V2 ipinahiram=lend | E2 ko=i | R2 sa=to iba=other>someone | T2 apatnapung=forty+LINKER taon=year na=already ang_nakalipas=ago .
      clauses: 2=in-S
    story.5:
      say: T kinaumagahan=next+morning:kinaumagahan , | V nakita=find:makita | E niya=he | P sa=on beranda=porch | S ang=SUBJECT librong=book+LINKER iyon=that , | M kasama=with ang=DEFINITE maikling_sulat=note mula=from:mula kay=OBLIQUE Mia=mia .
  questions:
    - Ano ang nangyari noon sa libro? | Ipinahiram ito ni Ginoong Silva. | Ibinenta ito ng asawa niya. | Kinuha ito ng magnanakaw.
    - Ano ang nakita ni Ginoong Silva kinaumagahan? | Ang paboritong libro ng asawa niya. | Isa pang litrato. | Isang lumang liham.

decisions:
  title: Mga desisyon
  patterns:
    action-left-out:
      name: Pagpapalit o paglaktaw ng kilos
      shape:
        - sa halip na V , V S
        - V S nang hindi V
      notes: instead-with(sa_halip_na) without-doing-with(nang_hindi)
      forms:
        - sa halip na magbasa
        - nang hindi nagbabasa
    preferring-an-action:
      name: Pagpili ng isang kilos kaysa sa iba
      shape: mas gusto E+ng V kaysa V
      notes: preference-with(mas_gusto) than-with(kaysa) verb-form-after(kaysa,INFINITIVE)
  sentences:
    action-left-out.1:
      say: L2 sa_halip_na=instead-of@instead-with(sa_halip_na) | V2 bumili=buy | O2 ng=OBJECT bagong=new+LINKER laptop=laptop , | V inayos=repair | E ko=i | S ang=SUBJECT luma=old .
      also:
        - V E S L2 V2 O2
        - sa halip na bumili ng bagong laptop, luma ang inayos ko.
      not: bumili > binili / bili / binibili @verb-form-after(sa_halip_na,INFINITIVE)
    action-left-out.2:
      say: V pinirmahan=sign | E niya=he | S ang=SUBJECT kontrata_sa_upa=lease | L2 nang=ADVERBIAL>without@without-doing-with(nang_hindi) | X2 hindi=not>without | V2 kumokonsulta=consult | R2 sa=to abogado=lawyer .
      also: L2 X2 V2 R2 , V E S
      not: nang hindi > nang huwag / nang wala / sa hindi @without-doing-with(nang_hindi)
    action-left-out.3:
      say: V dapat=should | S tayong=we:tayo+LINKER | Vb magtulungan=cooperate | L2 sa_halip_na=instead-of@instead-with(sa_halip_na) | V2 magsisihan=blame:magsisihan+each-other .
      also: L2 V2 , V S Vb
    action-left-out.4:
      say: V kaya=can | E mo=you | X bang=QUESTION+LINKER | Vb maintindihan=understand | S ang=SUBJECT pelikulang=movie+LINKER ito=this | L2 nang=ADVERBIAL>without@without-doing-with(nang_hindi) | X2 hindi=not>without | V2 nagbabasa=read | O2 ng=OBJECT [ mga=PLURAL ] subtitle=subtitle ?
      also: L2 X2 V2 O2 , V E X Vb S
    action-left-out.5:
      say: L2 sa_halip_na=instead-of@instead-with(sa_halip_na) | V2 ibenta=sell | S2 ang=SUBJECT piyano=piano [ nila=their ] , | V ipinagkaloob=donate | E nila=they | S [ ito=it ] | R sa=to [ isang=INDEFINITE ] paaralan=school .
      also:
        - V E (S2 R) L2 V2 S / L2 V2 S , V E (S2 R) / V E S R L2 V2 S2
        - L2 V2 S2 , (R E S V / V S E R)
      not: ibenta > benta / ibinebenta / nagbenta @verb-form-after(sa_halip_na,INFINITIVE)
    preferring-an-action.1:
      say: V mas=more>prefer gusto=like>prefer@preference-with(mas_gusto) | E kong=i+LINKER | Vb maglakad=walk | L2 kaysa=than | V2 sumakay=take-transport | P2 sa=on siksikang=crowded+LINKER bus=bus .
      also: L2 V2 P2 , V E Vb
      not: kaysa sumakay > kaya sumakay @than-with(kaysa) / kaysa sinakay @verb-form-after(kaysa,INFINITIVE) / sumakay kaysa @linker-first
    preferring-an-action.2:
      say: V mas=more>prefer gusto=like>prefer@preference-with(mas_gusto) | E mo=you | X bang=QUESTION+LINKER | Vb maghiwa=chop | O ng=OBJECT sibuyas=onion | L2 o=or | V2 magbalat=peel | O2 ng=OBJECT patatas=potato ?
      clauses: 2=main
      also: V E X V2 O2 L2 Vb O
    preferring-an-action.3:
      say: V mas=more>prefer gusto=like>prefer@preference-with(mas_gusto) | E ng=ERGATIVE maraming=many+LINKER empleyado=employee | Vb [ na=LINKER ] magtrabaho=work | P sa=at bahay=home | L2 kaysa=than | V2 bumiyahe=commute | T2 araw-araw=every+day .
      also:
        - V E Vb P L2 T2 V2 / L2 (V2 T2) , V E Vb P
        - mas gusto ng maraming empleyado na sa bahay magtrabaho kaysa bumiyahe araw-araw.
        - V Vb (E P) L2 V2 T2
    preferring-an-action.4:
      say: V mas=more>prefer gugustuhin=want:gustuhin+FUTURE>prefer@preference-with(mas_gugustuhin) | X [ pa=still:pa ] | E naming=we:namin+LINKER | Vb mawalan=lose:mawalan | O ng=OBJECT pera=money | L2 kaysa=than | V2 linlangin=deceive | S2 ang=SUBJECT [ mga=PLURAL ] kliyente=client [ namin=our:namin ] .
      also: L2 V2 S2 , V X E Vb O
      not: kaysa linlangin > kaya linlangin @than-with(kaysa) / kaysa panlilinlang / kaysa linlang @verb-form-after(kaysa,INFINITIVE)
    preferring-an-action.5:
      say: V mas=more>prefer gusto=like>prefer@preference-with(mas_gusto) | E ni=ERGATIVE Sara=sara | Vb [ na=LINKER ] lutasin=solve | S ang=SUBJECT [ mga=PLURAL ] problema=problem | L2 kaysa=than | V2 ireklamo=complain:ireklamo | S2@subject-after-verb [ ang=SUBJECT mga=PLURAL ito=this>they ] .
      also:
        - L2 V2 S , V E Vb S2 / L2 V2 S2 , V E Vb S
        - V Vb E S L2 V2 S2
      not: mas gusto ni > gusto mas ni @word-before-word(mas,gusto) / mas gusto si @agent-with(ni) / kasing gusto ni @preference-with(mas_gusto)
    story.1:
      say: V inalok=offer:alukin | S si=SUBJECT Sara=sara | E ng=ERGATIVE isang=INDEFINITE prestihiyosong=prestigious+LINKER ospital=hospital sa=in Canada=canada | O ng=OBJECT trabahong=job+LINKER malaki_ang_suweldo=well-paid | M bilang=as direktor=director nito=its .
    story.2:
      say: L2 sa_halip_na=instead-of | V2 magdiwang=celebrate , | V nagwalis=sweep | S siya=she | O ng=OBJECT terasa=terrace | L3 nang=ADVERBIAL>without | X3 hindi=not>without | V3 umiimik=say:umimik+word .
    story.3:
      say: X@comment-first sa_totoo_lang=frankly , | V mas=more>prefer gusto=like>prefer | E kong=i+LINKER | Vb manggamot=treat-medically | O ng=OBJECT mga=PLURAL pasyente=patient | L2 kaysa=than | V2 umupo=sit | P2 sa=in mga=PLURAL pulong=meeting | T2 buong=whole+LINKER>all araw=day .
    story.4:
      say: L kung_ganoon=then:kung_ganoon , | V manatili=stay | S tayo=we:tayo | P sa=in bayan=town | L2 kung=whether saan=where-link:saan | S2@clitic-cluster ka=you | C2 masaya=happy .
      clauses: 2=in-P
    story.5:
      say: V nakahinga_nang_maluwag=relieved | S si=SUBJECT Sara=sara , | L2 at=and | V2 umamin=confess | S2 si=SUBJECT Omar=omar | L3 na=that-clause | V3 naiwala=lose | X3@clitic-second rin_naman=anyway | E3 niya=he | S3 ang=SUBJECT mga=PLURAL pasaporte=passport nila=their .
      clauses: 2=main 3=O2
  questions:
    - Bakit ayaw ni Sara sa trabaho? | Mas gusto niyang manggamot. | Mababa ang suweldo. | Masyadong malamig sa Canada.
    - Ano ang inamin ni Omar? | Naiwala niya ang mga pasaporte. | Nabili na niya ang mga tiket. | Takot siyang sumakay ng eroplano.

in-a-meeting:
  title: Sa pulong
  patterns:
    said-or-believed:
      name: Ang sinasabi o pinaniniwalaan
      shape:
        - C daw S
        - inaasahang V S
      notes: hearsay-with(daw) hearsay-with(inaasahang) that-clause-with(-ng)
      forms:
        - asahan → inaasahang
        - paniwalaan → pinaniniwalaang
        - tayahin → tinatayang
    recommending-and-insisting:
      name: Pagmumungkahi at paggigiit
      shape: V E na V S
      notes: demand-takes-form(INFINITIVE) that-clause-with(na)
  sentences:
    said-or-believed.1:
      say: C napakahigpit=very+strict>demanding | X daw=EVIDENTIAL>say@hearsay-with(daw) | S ng=of bagong=new+LINKER direktor=director .
      not: napakahigpit daw ng > daw napakahigpit ng / napakahigpit ng daw @particle-second(daw) / napakahigpit daw ni @word-for-this-sense(ng,ni)
    said-or-believed.2:
      say: V inaasahang=expect+LINKER@hearsay-with(inaasahang) | Vb tataas=rise+FUTURE | M nang=ADVERBIAL malaki=big>significantly | S ang=SUBJECT tubo=profit natin=our:natin | T sa=in susunod=next na=LINKER taon=year .
      also:
        - V Vb (M S T) / T , V Vb (M S)
        - V T Vb (M S)
      not: inaasahang tataas > inaasahang tumataas @tense-matches-time / tataas inaasahang @content-after-verb / inaasahang sa tataas @word-not-needed(sa)
    said-or-believed.3:
      say: V pinaniniwalaang=believe:paniwalaan+LINKER@hearsay-with(pinaniniwalaang) | C2 [ isang=INDEFINITE ] sirang=faulty+LINKER kable=cable | S2 ang=SUBJECT nagdulot=cause | O2 ng=OBJECT sunog=fire-blaze .
      clauses: 2=O
      also:
        - isang sirang kable ang pinaniniwalaang nagdulot ng sunog.
        - pinaniniwalaang nagdulot ng sunog ang isang sirang kable.
        - pinaniniwalaang nagdulot ang isang sirang kable ng sunog.
    said-or-believed.4:
      say: V iniulat=report-verb@hearsay-with(iniulat) | L2 na=that-clause | V2 nagpaplano=plan-verb:magplano | O2 ng=OBJECT pagsasanib=merger | S2 ang=SUBJECT dalawang=two+LINKER korporasyon=corporation .
      clauses: 2=O
      also:
        - V L2 V2 S2 O2
        - iniulat na dalawang korporasyon ang nagpaplano ng pagsasanib.
        - dalawang korporasyon ang iniulat na nagpaplano ng pagsasanib.
        - V S2 L2 V2 O2
      not: iniulat na > iniulat sa / iniulat ang / na iniulat @that-clause-with(na)
    said-or-believed.5:
      say: V tinatayang=estimate:tayahin+LINKER@hearsay-with(tinatayang) | Vb aabutin=take-time+FUTURE | T ng=for-duration:ng isang=one+LINKER dekada=decade | S ang=SUBJECT proyekto=project .
      also:
        - V Vb S T
        - tinatayang isang dekada ang aabutin ng proyekto.
    recommending-and-insisting.1:
      say: V inirerekomenda=recommend | E ko=i | X [ po=POLITE ] | L2 na=that-clause | V2 gumawa=make+INFINITIVE@demand-takes-form(INFINITIVE) | S2 [ kayo=you:kayo ] | O2 ng=OBJECT backup=backup ng=of datos=data [ ninyo=your:ninyo ] .
      clauses: 2=O
      also: V E L2 V2 X S2 O2
      not: gumawa > gumagawa / paggawa / ginawa @demand-takes-form(INFINITIVE)
    recommending-and-insisting.2:
      say: V iginigiit=insist | E ni=ERGATIVE Ginang_Novak=ms-novak | L2 na=that-clause | V2 dumating=arrive+INFINITIVE>be@demand-takes-form(INFINITIVE) | T2 sa_oras=on-time>punctual | S2 ang=SUBJECT bawat=every empleyado=employee .
      clauses: 2=O
      also: V E L2 V2 S2 T2 / V E L2 T2 V2 S2
    recommending-and-insisting.3:
      say: V iminumungkahi=suggest | E ko=i | X [ po=POLITE ] | L2 na=that-clause | V2 ipagpaliban=postpone+INFINITIVE@demand-takes-form(INFINITIVE) | E2 [ natin=we:natin ] | S2 ang=SUBJECT kampanya=campaign sa=in patalastas=advertising | T2 hanggang=until tagsibol=spring .
      clauses: 2=O
      also: V E X L2 V2 E2 T2 S2 / V E L2 V2 X E2 (S2 T2)
      not: ipagpaliban > ipinagpaliban / ipinagpapaliban / pagpapaliban @demand-takes-form(INFINITIVE)
    recommending-and-insisting.4:
      say: V hiningi=demand | E ng=ERGATIVE mga=PLURAL manggagawa=worker | L2 na=that-clause | V2 itaas=raise+INFINITIVE@demand-takes-form(INFINITIVE) | E2 ng=ERGATIVE kompanya=company | S2 ang=SUBJECT sahod=wage [ nila=their ] .
      clauses: 2=O
      also: V E L2 V2 S2 E2
      not: itaas > itinaas / itinataas / pagtataas @demand-takes-form(INFINITIVE)
    recommending-and-insisting.5:
      say: V inirerekomenda=recommend | X [ po=POLITE ] | Xb [ ba=QUESTION ] | E ninyo=you:ninyo | L2 na=that-clause | V2 maghanap=look-for+INFINITIVE@demand-takes-form(INFINITIVE) | S2 ako=i | O2 ng=OBJECT ibang=other+LINKER supplier=supplier ?
      clauses: 2=O
      also: V E X Xb L2 V2 S2 O2
    story.1:
      say: V ayaw_na_ayaw=hate:ayaw_na_ayaw | X raw=EVIDENTIAL>say | Vb maghintay=wait | E ng=ERGATIVE bagong=new+LINKER kliyente=client , na=RELATIVE isang=INDEFINITE mayamang=wealthy+LINKER bangkero=banker .
    story.2:
      say: V iginigiit=insist | E kong=i+LINKER | V2 dumating=arrive>be | S2 ka=you | P2 rito=here | T2 bukas=tomorrow | T2b nang=at:nang eksaktong=precisely+LINKER alas-nuwebe=nine:nuwebe+oclock .
      clauses: 2=O
    story.3:
      say: V nahuli=late:mahuli>arrive | S si=SUBJECT Mia=mia | T nang=for-duration:nang dalawampung=twenty+LINKER minuto=minute | L2 at=and | M2 kabadong=nervously+LINKER | V2 pumasok=enter | P2 sa=into:sa bakanteng=empty:bakante+LINKER silid-pulungan=conference-room .
      clauses: 2=main
    story.4:
      say: V nawala=lose:mawala | X po=POLITE | Xb ba=QUESTION | R sa=from:sa atin=we:atin | S ang=SUBJECT kliyente=client | M dahil_sa=because-of akin=i ?
    story.5:
      say: T alas-diyes=at+ten:diyes+oclock | X pa=yet | S siya=he | V@verb-after-clitics inaasahan=expect , | L2 pero=but | C2 alas-nuwebe=nine:nuwebe+oclock | S2 ang=SUBJECT sinabi=say | E2 ko=i | L3 dahil=because | V3 kilalang-kilala=know:kilala+well | S3 kita=i+you:kita .
      clauses: 2=main 3=under-2
  questions:
    - Gaano katagal nahuli si Mia? | Dalawampung minuto. | Limang minuto. | Isang oras.
    - Bakit wala roon ang kliyente? | Mamaya pa ang pulong. | Nakaalis na siya. | Naiwan siya ng tren.

two-sides:
  title: Dalawang panig
  patterns:
    contrasting-facts:
      name: Pagtatapat ng dalawang magkaibang bagay
      shape: C S , samantalang C naman S
      notes: whereas-with(samantalang) whereas-with(naman) particle-second(naman)
    despite-obstacles:
      name: Ang nananatiling totoo sa kabila ng hadlang
      shape:
        - sa kabila ng M , V pa rin S
        - V S kahit …
      notes: despite-with(sa_kabila_ng) even-if-with(kahit) still-with(pa_rin)
  sentences:
    contrasting-facts.1:
      say: C optimista=optimist | S si=SUBJECT Omar=omar , | L2 samantalang=whereas@whereas-with(samantalang) | C2 pesimista=pessimist | X2 [ naman=CONTRAST ] | S2 ang=SUBJECT asawa=wife niya=his .
      also:
        - C S , L2 S2 X2 , C2 / L2 C S , C2 X2 S2 / C2 S2 , L2 C X2 S
        - C S , C2 X2 S2 ~L2
      not: samantalang pesimista naman > naman samantalang pesimista @particle-second(naman) / pesimista samantalang naman @linker-first / kundi pesimista naman @whereas-with(samantalang)
    contrasting-facts.2:
      say: V gusto=like | E ko=i | S ang=SUBJECT kontemporaneong=contemporary+LINKER arkitektura=architecture , | L2 samantalang=whereas@whereas-with(samantalang) | V2 mas=more>prefer gusto=like>prefer | X2 [ naman=CONTRAST ] | E2 ng=ERGATIVE kuya=older-brother ko=my | S2 ang=SUBJECT [ mga=PLURAL ] kastilyong=castle+LINKER medyebal=medieval .
      also:
        - L2 V E S , V2 X2 E2 S2 / V2 E2 S2 , L2 V E X2 S
        - V E S ; V2 X2 E2 S2 ~L2
        - gusto ko ang kontemporaneong arkitektura, samantalang mga kastilyong medyebal naman ang mas gusto ng kuya ko.
        - kontemporaneong arkitektura ang gusto ko, samantalang mga kastilyong medyebal naman ang mas gusto ng kuya ko.
        - kontemporaneong arkitektura ang gusto ko, samantalang mas gusto naman ng kuya ko ang mga kastilyong medyebal.
    contrasting-facts.3:
      say: V lumalaki=grow | S ang=SUBJECT populasyon=population sa=in lungsod=town:lungsod>urban , | L2 samantalang=whereas@whereas-with(samantalang) | V2 lumiliit=shrink | X2 [ naman=CONTRAST ] | S2 ang=SUBJECT [ populasyon=population ] sa=in kanayunan=countryside:kanayunan>rural .
      also:
        - L2 V S , V2 X2 S2 / V2 S2 , L2 V X2 S
        - V S ; V2 X2 S2 ~L2
      not: samantalang lumiliit naman > naman samantalang lumiliit @particle-second(naman) / lumiliit samantalang naman @linker-first / kundi lumiliit naman @whereas-with(samantalang)
    contrasting-facts.4:
      say: C pirmi=fixed | S ang=SUBJECT suweldo=salary mo=your , | L2 samantalang=whereas@whereas-with(samantalang) | V2 nagbabago=change-intransitive | X2 [ naman=CONTRAST ] | S2 ang=SUBJECT kita=income ko=my | T2 buwan-buwan=every+month .
      also:
        - C S , L2 (V2 X2 T2 / T2 X2 V2) S2 / L2 C S , V2 X2 (S2 T2) / V2 (S2 T2) , L2 C X2 S
        - C S ; V2 X2 (S2 T2) / C S ; T2 X2 V2 S2 ~L2
    contrasting-facts.5:
      say: T karaniwang=usually+LINKER | V nangangaso=hunt | Tb sa=at gabi=night | S ang=SUBJECT [ mga=PLURAL ] kuwago=owl , | L2 samantalang=whereas@whereas-with(samantalang) | T2 sa=in araw=daytime | X2 [ naman=CONTRAST ] | V2 nangangaso=hunt | S2 ang=SUBJECT [ mga=PLURAL ] agila=eagle .
      also:
        - (T V (Tb S) / (T Tb) V S) , L2 (T2 X2 V2 S2 / V2 X2 (T2 S2))
        - (T V (Tb S) / (T Tb) V S) , L2 (T2 X2 S2 / S2 X2 , T2) ~V2
        - (T V (Tb S) / (T Tb) V S) , L2 S2 X2 , (T2 V2)
      not: samantalang sa araw naman > samantalang sa naman araw @particle-second(naman) / kundi sa araw naman / kaysa sa araw naman @whereas-with(samantalang)
    despite-obstacles.1:
      say: M sa_kabila=despite:sa_kabila@despite-with(sa_kabila_ng) ng=of malakas=heavy-intense na=LINKER ulan=rain , | V natapos=finish | X [ pa_rin=still ] | E niya=she | S ang=SUBJECT una=first niyang=her+LINKER marathon=marathon .
      also:
        - V (X E) S M / M , V E X S
        - sa kabila ng ulan na malakas, natapos pa rin niya ang una niyang marathon.
        - natapos pa rin niya ang una niyang marathon sa kabila ng ulan na malakas.
      not: sa_kabila ng > sa_kabila ang / sa_kabila sa / sa_kabila ni @despite-with(sa_kabila_ng)
    despite-obstacles.2:
      say: V magpapatuloy=continue+FUTURE | X [ pa_rin=still ] | S ako=i | O sa=in pagsusulat=write+VERBAL_NOUN | L2 kahit=even-if:kahit@even-if-with(kahit) | V2 walang=none+LINKER>nobody | V2b maglathala=publish | O2 ng=OBJECT nobela=novel ko=my .
      also: L2 V2 V2b O2 , V X S O
      not: kahit walang > walang kahit @linker-first / kaysa walang / kundi walang @even-if-with(kahit)
    despite-obstacles.3:
      say: M sa_kabila=despite:sa_kabila@despite-with(sa_kabila_ng) ng=of maliit=modest-small niyang=his+LINKER pensiyon=pension , | T lagi=always | S siyang=he+LINKER | Mb bukas-palad=generously na=LINKER | V tumutulong=help | R sa=to [ mga=PLURAL ] kapitbahay=neighbor .
      also:
        - T S Mb V R M
        - sa kabila ng maliit niyang pensiyon, lagi siyang tumutulong na bukas-palad sa mga kapitbahay.
    despite-obstacles.4:
      say: V kailangan=must | E ninyong=you-plural+LINKER | Vb sumunod=obey | O sa=to [ mga=PLURAL ] tuntunin=rule | L2 kahit=even-if:kahit@even-if-with(kahit) [ pa=still:pa ] | V2 mukhang=seem+LINKER | C2 katawa-tawa=absurd .
      also: L2 V2 C2 , V E Vb O
    despite-obstacles.5:
      say: M sa_kabila=despite:sa_kabila@despite-with(sa_kabila_ng) ng=of ilang=several+LINKER dagok=setback , | C@no-verb-be optimistiko=optimistic | X pa_rin=still | S kami=we:kami | Mb [ tungkol=about:tungkol ] sa=to kalalabasan=outcome .
      also: C X S (Mb M)
      not: sa_kabila ng > sa_kabila ang / sa_kabila sa / sa_kabila ni @despite-with(sa_kabila_ng)
    story.1:
      say: V gustong=want+LINKER | Vb pagmasdan=watch:pagmasdan | E ni=ERGATIVE Nina=nina | S ang=SUBJECT mga=PLURAL bituin=star , | L2 samantalang=whereas | V2 gusto=want | X2 naman=CONTRAST | E2 ni=ERGATIVE Leo=leo | V2b na=LINKER manatili=stay | P2 sa_tabi=next-to ng=of apuyan=fireplace .
    story.2:
      say: V aakyat=climb+FUTURE>go | S ako=i | P sa=on burol=hill | L2 kahit_pa=even-if | C2 mag-isa=alone | X2 lang=only | S2 ako=i .
    story.3:
      say: M sa_kabila=despite:sa_kabila ng=of napakalamig=icy na=LINKER hangin=wind , | V binuhat=carry:buhatin | E ni=ERGATIVE Leo=leo | S ang=SUBJECT teleskopyo=telescope nito=her:nito | L2 habang=while>and | M2 walang_tigil=constantly na=LINKER | V2 nagrereklamo=grumble .
    story.4:
      say: P sa=at tuktok=top , | V sumilip=look:sumilip | S siya=he | Pb sa=through:sa teleskopyo=telescope | L2 at=and | V2 napasinghap=gasp | M2 sa=in pagkamangha=amazement .
      clauses: 2=main
    story.5:
      say: T pagkalipas=later ng=of dalawang=two+LINKER oras=hour , | V gustong-gusto=want+desperately | X nang=already+LINKER | Vb umuwi=go+home:umuwi | E ni=ERGATIVE Nina=nina , | L2 samantalang=whereas | V2 ayaw=refuse:ayaw | X2 namang=CONTRAST+LINKER | V2b umalis=leave | E2 ni=ERGATIVE Leo=leo .
  questions:
    - Ano ang ginawa ni Leo habang paakyat? | Binuhat niya ang teleskopyo. | Kumanta siya. | Kumuha siya ng mga litrato.
    - Sino ang gusto nang umuwi sa huli? | Si Nina. | Si Leo. | Silang dalawa.
