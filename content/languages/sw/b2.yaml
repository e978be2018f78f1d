imagining:
  title: Kuwazia
  patterns:
    unreal-condition:
      name: Kuwazia hali tofauti
      shape: kama S ange+V , S ange+V
      notes: unreal-condition-with(-nge-) unreal-result-with(-nge-)
      forms:
        - ninanunua → ningenunua, nisingenunua
        - nina → ningekuwa na
    making-wishes:
      name: Kueleza matamanio
      shape:
        - laiti S ange+V
        - S anatamani S ange+V
      notes: wish-with(laiti) wish-with(kutamani) verb-form-after(laiti,CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: L2 [ kama=if ] | V2 ningekuwa_na=have+i+CONDITIONAL@unreal-condition-with(-nge-) | O2 muda=time zaidi=more , | V ningejifunza=learn+i+CONDITIONAL@unreal-result-with(-nge-) | O lugha=language nyingine=other .
      also: V O L2 V2 O2
      not: ningejifunza > nitajifunza / nilijifunza / kujifunza @unreal-result-with(-nge-)
    unreal-condition.2:
      say: V ungefanya=do+you+CONDITIONAL | O nini=what | L2 [ kama=if ] | V2 ungekuwa=be+you+CONDITIONAL@unreal-condition-with(-nge-) | C2 milionea=millionaire ?
      also: L2 V2 C2 , V O
      not: ungekuwa > utakuwa / umekuwa / kuwa @unreal-condition-with(-nge-)
    unreal-condition.3:
      say: L2 [ kama=if ] | S2 mishahara=salary+PLURAL yetu=our | V2 ingekuwa=be+CONDITIONAL@unreal-condition-with(-nge-) | C2 mikubwa=big>high [ zaidi=more ] , | V tungenunua=buy+we+CONDITIONAL | O fleti=apartment kubwa=big [ zaidi=more ] .
      also: V O L2 S2 V2 C2
    unreal-condition.4:
      say: S waendesha_baiskeli=cyclist+PLURAL | V wangejihisi=feel+CONDITIONAL@unreal-result-with(-nge-) | C salama=safe zaidi=more | L2 [ kama=if ] | S2 handaki=tunnel hili=this | V2 lingekuwa_na=have+CONDITIONAL | O2 taa=lighting bora=good:bora .
      also:
        - L2 S2 V2 O2 , S V C
        - kama hili handaki lingekuwa na taa bora, waendesha baiskeli wangejihisi salama zaidi.
        - waendesha baiskeli wangejihisi salama zaidi kama hili handaki lingekuwa na taa bora.
        - S , L2 S2 V2 O2 , V C
    unreal-condition.5:
      say: L2 [ kama=if ] | S2 nyuki=bee | V2 wangetoweka=disappear+CONDITIONAL@unreal-condition-with(-nge-) , | S spishi=species nyingi=many za=of mimea=plant+PLURAL | V zisingeishi=survive+not+CONDITIONAL .
      also: S V L2 S2 V2
      not: wangetoweka > watatoweka / kutoweka @unreal-condition-with(-nge-) / kingetoweka @verb-agrees
    making-wishes.1:
      say: X@particle-first(laiti) laiti=wish:laiti@wish-with(laiti) | V ningekuwa_na=have+i+CONDITIONAL | O nguvu=energy zaidi=more | T asubuhi=morning .
      also:
        - X T V O
        - T , X V O
      not: ningekuwa_na > nitakuwa_na / kuwa_na / nimekuwa_na @verb-form-after(laiti,CONDITIONAL)
    making-wishes.2:
      say: X@particle-first(laiti) laiti=wish:laiti@wish-with(laiti) | S mwenzangu=roommate+my wa_chumbani=roommate+PART | V asingekoroma=snore+not+CONDITIONAL | M kwa_sauti=loudly [ kubwa=big ] hivyo=so-degree:hivyo .
      also:
        - S X V M
        - laiti mwenzangu wa chumbani asingekoroma hivyo kwa sauti kubwa.
      not: asingekoroma > hatakoroma / kutokoroma @verb-form-after(laiti,CONDITIONAL) / si angekoroma @negative-in-verb
    making-wishes.3:
      say: S Sara=sara | V anatamani=wish@wish-with(kutamani) | S2 ratiba=schedule yake=her [ ya=of ] hospitalini=hospital+at | V2 ingekuwa=be+CONDITIONAL | C2 rahisi=easy>flexible zaidi=more kubadilika=flexible .
      clauses: 2=O
      also: Sara anatamani ratiba yake ya hospitalini ingekuwa rahisi kubadilika zaidi.
      not: ingekuwa > ilikuwa / itakuwa @form-needed(CONDITIONAL) / lingekuwa @noun-class-agrees(ratiba)
    making-wishes.4:
      say: V tunatamani=wish+we@wish-with(kutamani) | V2 ungeweza=can+you+CONDITIONAL | V2b kuona=see | O2 upinde=rainbow huu=this wa_mvua=rainbow+PART | M2 [ pamoja=together ] nasi=with+we .
      clauses: 2=O
      also:
        - tunatamani ungeweza kuona huu upinde wa mvua pamoja nasi.
        - tunatamani ungeweza kuona upinde wa mvua huu pamoja nasi.
        - V V2 V2b M2 O2
    making-wishes.5:
      say: X [ je=QUESTION ] , | T wakati_mwingine=sometimes>ever | V unatamani=wish+you@wish-with(kutamani) | V2 ungeishi=live+you+CONDITIONAL | P2 katika=in kitongoji=suburb tulivu=quiet ?
      clauses: 2=O
      also: X , V (T V2-P2)
    story.1:
      say: V2 akiwa=be | V2b amechoka=tired | C2 na=and mwenye_huzuni=gloomy , | S Tom=tom | V anamenya=peel | O viazi=potato+PLURAL | P katika=in jiko=kitchen lake=his lenye_joto=warm>hot .
    story.2:
      say: X@particle-first(laiti) laiti=wish:laiti | V ningekuwa_na=have+i+CONDITIONAL | O boti_ya_kifahari=yacht | M badala_ya=instead-of mgahawa=restaurant .
    story.3:
      say: L2 kama=if | V2 ungekuwa_na=have+you+CONDITIONAL | O2 boti_ya_kifahari=yacht , | V ungefanya=do+you+CONDITIONAL | O nini=what | T siku=day nzima=whole>all ?
    story.4:
      say: V ningesafiri=travel+i>sail+i | P hadi=to:hadi kisiwani=island | L2 na=and | V2 kuwapikia=cook+for | R2 wanakijiji=villager+PLURAL | O2 mchuzi=stew wa=of samaki=fish .
      clauses: 2=main
    story.5:
      say: X hongera=congratulations , | T sasa_hivi=just | V umefungua=open+you | O mgahawa=restaurant mwingine=other !
  questions:
    - Tom anafanya nini huku akiwazia ndoto yake? | Anamenya viazi. | Anaosha vyombo. | Anaoka mkate.
    - Tom angefanya nini kisiwani? | Angewapikia watu. | Angelala ufukweni. | Angejenga nyumba.

regrets:
  title: Majuto
  patterns:
    unreal-past:
      name: Kuwazia yaliyopita yangekuwa tofauti
      shape: kama S angali+V , S angali+V
      notes: unreal-past-with(-ngali-) negation-with(-si-)
      forms:
        - niliondoka → ningaliondoka
        - sikuondoka → nisingaliondoka
    past-mistakes:
      name: Kilichopaswa kufanyika
      shape: S alipaswa ku+Vb O
      notes: should-have-with(alipaswa) verb-form-after(kupaswa,INFINITIVE)
      forms:
        - ninapaswa → nilipaswa, sikupaswa
        - tunapaswa → tulipaswa, hatukupaswa
  sentences:
    unreal-past.1:
      say: L2 [ kama=if ] | V2 ningaliondoka=leave+i+CONDITIONAL+PAST@unreal-past-with(-ngali-) | T2 mapema=early [ zaidi=more ] , | V ningaliwahi=catch-transport+i+CONDITIONAL+PAST | O treni=train .
      also: V O L2 V2 T2
      not: ningaliwahi > niliwahi / nitawahi / nimewahi @unreal-past-with(-ngali-)
    unreal-past.2:
      say: L2 [ kama=if ] | V2 ungalifuata=follow+you+CONDITIONAL+PAST@unreal-past-with(-ngali-) | O2 maelekezo_ya_upishi=recipe , | S chapati_za_maji=pancake+PLURAL | V zisingaliungua=burn-intransitive+not+CONDITIONAL+PAST .
      also: S V L2 V2 O2
      not: zisingaliungua > hazikuungua / hazitaungua @unreal-past-with(-ngali-) / zisingaliunguza @transitive-pair(kuungua,kuunguza)
    unreal-past.3:
      say: V tungalifika=arrive+we+CONDITIONAL+PAST@unreal-past-with(-ngali-) | T mapema=early>soon [ zaidi=more ] | L2 [ kama=if ] | V2 tungalichagua=choose+we+CONDITIONAL+PAST | O2 njia=route nyingine=other .
      also: L2 V2 O2 , V T
    unreal-past.4:
      say: L2 [ kama=if ] | S2 helikopta=helicopter | V2 isingalikuja=come+not+CONDITIONAL+PAST@unreal-past-with(-ngali-) , | S mabaharia=sailor+PLURAL | V wangalizama=drown+CONDITIONAL+PAST .
      also: S V L2 S2 V2
      not: isingalikuja > haitakuja / kutokuja @unreal-past-with(-ngali-) / si ingalikuja @negative-in-verb
    unreal-past.5:
      say: X [ je=QUESTION ] , | V angalijiuzulu=resign+she+CONDITIONAL+PAST@unreal-past-with(-ngali-) | L2 [ kama=if ] | S2 mwajiri=employer [ wake=her ] | V2 angalimlipa=pay+she+CONDITIONAL+PAST | M2 zaidi=more ?
      also: (X , L2 S2 V2 M2 , V / L2 S2 V2 M2 , X , V)
    past-mistakes.1:
      say: V nilipaswa=should+i+PAST@should-have-with(nilipaswa) | Vb kusoma=read | O mkataba=contract | M kwa_uangalifu=carefully zaidi=more .
      also:
        - V Vb M O
        - O V Vb M
      not: nilipaswa kusoma > nilipaswa nilisoma / nilipaswa nimesoma / kupaswa nilisoma @one-verb-changes
    past-mistakes.2:
      say: V ulipaswa=should+you+PAST@should-have-with(ulipaswa) | Vb kushauriana=consult | M na=with daktari=doctor | L2 kabla_ya=before | V2 kumeza=take-medicine | O2 dawa=medication hii=this .
      also:
        - L2 V2 O2 , V Vb M
        - ulipaswa kushauriana na daktari kabla ya kumeza hii dawa.
        - kabla ya kumeza hii dawa, ulipaswa kushauriana na daktari.
    past-mistakes.3:
      say: V hatukupaswa=should+not+we+PAST@should-have-with(hatukupaswa) | Vb kutumia=spend | O akiba=savings [ yetu=our ] yote=all | V2 kununua=buy+INFINITIVE>on | O2 samani=furniture .
      not: hatukupaswa kutumia > hatulipaswa kutumia @past-negation-with(-ku-) / hatukupaswa tulitumia / hatukupaswa hatukutumia @one-verb-changes
    past-mistakes.4:
      say: S mtengenezaji=manufacturer | V alipaswa=should+PAST@should-have-with(alipaswa) | Vb kuwaonya=warn | O wateja=customer+PLURAL | M kuhusu=about nyaya=cable+PLURAL mbovu=faulty .
      not: alipaswa kuwaonya > alipaswa aliwaonya / alipaswa amewaonya @one-verb-changes / walipaswa kuwaonya @verb-agrees
    past-mistakes.5:
      say: X [ je=QUESTION ] , | V nilipaswa=should+i+PAST@should-have-with(nilipaswa) | Vb kujibu=respond | O ukosoaji=criticism wake=her | M kwa_utulivu=calmly zaidi=more ?
      also: X , V Vb M O
    story.1:
      say: S Bwana_Silva=mr-silva | V anarudi=return | P kutoka=from safari=trip ndefu=long | L2 na=and | V2 kukuta=find:kukuta | O2 bustani=garden yake=his | C2 imejaa=full magugu=weed+PLURAL .
      clauses: 2=main
    story.2:
      say: X samahani=sorry , | V sikupaswa=should+not+i | Vb kuitelekeza=neglect | O bustani=garden yako=your .
    story.3:
      say: T kisha=then | V wanagundua=discover+they | O boga=pumpkin kubwa_mno=enormous | P nyuma_ya=behind uzio_wa_miti=hedge .
    story.4:
      say: L2 kama=if | V2 ningalikuwa=be+i+CONDITIONAL | P2 hapa=here , | V ningaliuondoa=remove+i+CONDITIONAL | O mmea=plant huu=this | M pamoja=together na=with magugu=weed+PLURAL .
    story.5:
      say: S boga=pumpkin | V linashinda=win | O tuzo=prize , | L2 na=and | T2 sasa=now | S2 Omar=omar | V2 anajiita=call-name+self | C2 mtunza_bustani=gardener | M2 kwa_fahari=proudly .
      clauses: 2=main
  questions:
    - Boga limeota wapi? | Nyuma ya uzio wa miti. | Kando ya lango. | Chini ya benchi.
    - Kwa nini mmea wa boga ulinusurika? | Omar aliitelekeza bustani. | Omar aliumwagilia maji kila siku. | Bwana Silva aliufunika.

getting-things-done:
  title: Kufanikisha mambo
  patterns:
    having-things-done:
      name: Kufanyiwa jambo
      shape:
        - S V+iwa O
        - S aliagiza S V+we
      notes: have-done-with(-iwa) have-done-with(kuagiza)
      forms:
        - kutengeneza → kutengenezewa
        - kutafsiri → kutafsiriwa
        - kusafisha → kusafishiwa
    making-and-letting:
      name: Kumfanya au kumruhusu mtu atende
      shape: S V O V+e
      notes: causative-with(kufanya) permission-with(kuruhusu) verb-form-after(kufanya,SUBJUNCTIVE)
  sentences:
    having-things-done.1:
      say: V nilitengenezewa=repair+i+APPLICATIVE+PASSIVE@have-done-with(-ewa) | O kompyuta=laptop [ yangu=my ] mpakato=laptop+PART | P katika=in>at duka=store [ lililo=be+RELATIVE ] karibu_na=near soko=market .
      also:
        - P , V O
        - nilitengenezewa kompyuta mpakato yangu katika duka lililo karibu na soko.
        - O V P
      not: nilitengenezewa > nilitengenezwa / nilitengenezeka / nilikuwa_na kutengeneza @have-done-with(-ewa)
    having-things-done.2:
      say: V tumeagiza=order+we@have-done-with(kuagiza) | S2 dari=ceiling la=of jikoni=kitchen | V2 lipakwe_rangi=paint+PASSIVE+SUBJUNCTIVE | T2 wiki=week ijayo=next .
      clauses: 2=O
      also:
        - (V T2) S2 V2
        - S2 V V2 T2
    having-things-done.3:
      say: V ninaweza=can+i | Vb kutafsiriwa=translate+APPLICATIVE+PASSIVE@have-done-with(-iwa) | P wapi=where | O stashahada=diploma yangu=my | M kwa=into:kwa Kiingereza=english ?
      also:
        - (P V Vb O M / V Vb O (M P) / O V Vb P M)
        - O V Vb M P
    having-things-done.4:
      say: V unapaswa=should+you | Vb kusafishiwa=clean-verb+APPLICATIVE+PASSIVE@have-done-with(-iwa) | O bomba=chimney [ lako=your ] la_moshi=chimney+PART | T kabla_ya=before majira_ya_baridi=winter .
      also:
        - T , V Vb O
        - unapaswa kusafishiwa bomba la moshi lako kabla ya majira ya baridi.
        - kabla ya majira ya baridi, unapaswa kusafishiwa bomba la moshi lako.
      not: kusafishiwa > kusafishika / kuwa_na kusafishwa @have-done-with(-iwa) / unasafishiwa @one-verb-changes
    having-things-done.5:
      say: S Bi._Novak=ms-novak | V aliagiza=order+PAST@have-done-with(kuagiza) | S2 vipeperushi=brochure+PLURAL vipya=new | V2 vichapishwe=print+PASSIVE+SUBJUNCTIVE | M2 kwa_ajili_ya=for kongamano=conference .
      clauses: 2=O
      also: (M2 , S V S2 V2 / S V V2 S2 M2 / S V S2 M2 V2)
      not: vichapishwe > vichapishe @form-needed(PASSIVE) / vichapishwa @demand-takes-form(SUBJUNCTIVE) / zichapishwe @noun-class-agrees(vipeperushi)
    making-and-letting.1:
      say: S mteja=client | V alitufanya=make+we@causative-with(kufanya) | V2 tubadilishe=change+we+SUBJUNCTIVE | O2 muundo=design | T2@duration-after-verb mara=time-occasion tatu=three .
      clauses: 2=C
      also:
        - (T2 S V V2 O2 / S V V2 T2 O2)
        - S V T2 V2 O2
      not: tubadilishe > tubadilisha / badilisha @verb-form-after(kufanya,SUBJUNCTIVE) / wabadilishe @verb-agrees
    making-and-letting.2:
      say: S mama_mwenye_nyumba=landlady [ wangu=my ] | V ananiruhusu=let+i@permission-with(kuruhusu) | V2 niweke=keep-store+SUBJUNCTIVE | O2 baiskeli=bicycle [ yangu=my ] | P2 katika=in ghala_la_chini=cellar .
      clauses: 2=C
      not: niweke > ninaweka / weka / niweka @verb-form-after(kuruhusu,SUBJUNCTIVE)
    making-and-letting.3:
      say: S melodi=melody hii=this | T daima=always | V hunifanya=make+i+HABITUAL@causative-with(kufanya) | V2 nimkumbuke=remember+SUBJUNCTIVE>think | O2 mke=wife wangu=my .
      clauses: 2=C
      also:
        - (T S V V2 O2 / S V (T V2-O2))
        - hii melodi daima hunifanya nimkumbuke mke wangu.
        - daima hii melodi hunifanya nimkumbuke mke wangu.
        - hii melodi hunifanya nimkumbuke mke wangu daima.
        - hii melodi hunifanya daima nimkumbuke mke wangu.
        - S V V2 T O2
    making-and-letting.4:
      say: X [ tafadhali=please ] | V usimruhusu=let+not+IMPERATIVE@permission-with(kuruhusu) | O mbwa=dog wako=your | V2 atafune=chew+SUBJUNCTIVE | O2 zulia=rug .
      clauses: 2=C
      also: V O V2 O2 , X
      not: atafune > anatafuna / tafuna @verb-form-after(kuruhusu,SUBJUNCTIVE) / litafune @verb-agrees
    making-and-letting.5:
      say: T jana=yesterday | S Sara=sara na=and Omar=omar | V walimruhusu=let+PAST@permission-with(kuruhusu) | O binti=daughter yao=their | V2 apambe=decorate+SUBJUNCTIVE | O2 keki=cake .
      clauses: 2=C
      also:
        - S (T V-O-V2-O2)
        - jana Omar na Sara walimruhusu binti yao apambe keki.
        - Omar na Sara walimruhusu binti yao apambe keki jana.
        - Omar na Sara jana walimruhusu binti yao apambe keki.
    story.1:
      say: S Omar=omar | V anasafishiwa=clean-verb+APPLICATIVE+PASSIVE | O suti=suit yake=his pekee=only-adj | M kwa_ajili_ya=for tamasha=concert la=of shule=school .
    story.2:
      say: L2 kabla_ya=before | V2 kuondoka=leave , | V anamruhusu=let+he | O binti=daughter yake=his | V3 ale=eat+SUBJUNCTIVE | O3 cheri=cherry | P3 mapajani=lap+on mwake=his .
      clauses: 3=C
    story.3:
      say: S doa=stain jekundu=red | V linatokea=appear | P kwenye=on:kwenye koti=jacket lake=his , | L2 na=and | S2 Sara=sara | V2 anamsimamisha=stand+CAUSATIVE+he | M2 tuli=still-motionless .
      clauses: 2=main
    story.4:
      say: M kwa_utulivu=calmly , | V analibana_kwa_pini=pin-verb+she | O ua=flower la=of tulipu=tulip | P juu_ya=over doa=stain .
    story.5:
      say: P kwenye=at tamasha=concert , | S wenzake=colleague:mwenzi+his | V wanasema=say | L2 kwamba=that-clause | V2 hajawahi=ever+not+he>never+he | V2b kuonekana=look-seem | C2 maridadi=elegant hivyo=so-degree:hivyo .
      clauses: 2=O
  questions:
    - Doa linasababishwa na nini? | Cheri. | Supu ya nyanya. | Rangi nyekundu.
    - Sara anatatuaje tatizo? | Analificha doa. | Anafua koti. | Anaazima suti.

cause-and-effect:
  title: Sababu na matokeo
  patterns:
    degree-and-result:
      name: Kueleza ukubwa wa athari
      shape: S V C sana kiasi kwamba S V
      notes: degree-result-with(kiasi_kwamba) clause-after-main
    growing-together:
      name: Mambo mawili yanayobadilika pamoja
      shape: kadiri S anavyo+V , ndivyo S anavyo+V
      notes: the-more-with(kadiri,ndivyo) fixed-pair(kadiri,-vyo-)
      forms:
        - ninazungumza → ninavyozungumza
        - yatawasha → yatakavyowasha
  sentences:
    degree-and-result.1:
      say: S supu=soup | V ilikuwa_na=have+PAST>be | O chumvi=salt>salty nyingi=much>so-degree | L2 kiasi=extent>so-degree@degree-result-with(kiasi_kwamba) kwamba=that-clause | V2 hakuna=exist+none>nobody | S2 [ mtu=person>nobody ] aliyeweza=can+RELATIVE | V2b kuila=eat+it .
      not: kiasi kwamba > kwamba kiasi @word-before-word(kiasi,kwamba) / kiasi ili / kuliko kwamba @degree-result-with(kiasi_kwamba)
    degree-and-result.2:
      say: S ukungu=fog | V ulikuwa=be+PAST | C mzito=dense [ sana=so-degree ] | L2 kiasi=extent>so-degree@degree-result-with(kiasi_kwamba) kwamba=that-clause | V2 hatukuweza=can+not+we | V2b kuliona=see | O2 daraja=bridge .
      also: S V C L2 O2 V2 V2b
      not: mzito sana kiasi kwamba > sana mzito kiasi kwamba @word-before-word(mzito,sana) / mzito sana ili / mzito sana kuliko @degree-result-with(kiasi_kwamba)
    degree-and-result.3:
      say: V alizungumza=speak+she+PAST | M kwa_kujiamini=confidently [ sana=so-degree ] | L2 kiasi=extent>so-degree@degree-result-with(kiasi_kwamba) kwamba=that-clause | S2 wawekezaji=investor+PLURAL | V2 waliamini=believe+PAST | O2 kila=every neno=word .
    degree-and-result.4:
      say: V ilikuwa=be+PAST | C siku=day ya_kuchosha=exhausting [ sana=very>such ] | L2 kiasi=extent>such@degree-result-with(kiasi_kwamba) kwamba=that-clause | V2 nilisinzia=fall-asleep+i | T2 wakati_wa=during>at chakula_cha_jioni=dinner .
      also:
        - V C L2 T2 V2
        - siku ilikuwa ya kuchosha sana kiasi kwamba nilisinzia wakati wa chakula cha jioni.
      not: kiasi kwamba nilisinzia > kiasi kwamba kusinzia @verb-agrees / ili nilisinzia / kuliko nilisinzia @degree-result-with(kiasi_kwamba)
    degree-and-result.5:
      say: V@verb-before-new-subject kulikuwa_na=exist+PAST | S@existing-thing-after-verb waombaji=candidate+PLURAL wengi=many [ sana=so-degree ] | L2 kiasi=extent>so-degree@degree-result-with(kiasi_kwamba) kwamba=that-clause | S2 usaili=job-interview | V2 ulidumu=last-verb+PAST | T2@duration-after-verb wiki=week nzima=whole>all .
    growing-together.1:
      say: L2 kadiri=extent:kadiri>more@the-more-with(kadiri,ndivyo) | V2 ninavyofanya_mazoezi=practice-verb+i , | L@correlative-opens-main(ndivyo) ndivyo=thus | V ninavyozungumza=speak+i | M kwa_kujiamini=confidently [ zaidi=more ] .
      also:
        - kadiri ninavyofanya mazoezi zaidi, ndivyo ninavyozungumza kwa kujiamini.
        - kadiri ninavyofanya mazoezi, ndivyo ninavyozungumza zaidi kwa kujiamini.
      not: ndivyo ninavyozungumza > ndiyo ninavyozungumza @fixed-pair(kadiri,ndivyo) / ndivyo ninayezungumza / ndivyo kuzungumza @fixed-pair(ndivyo,-vyo-)
    growing-together.2:
      say: L2 kadiri=extent:kadiri>more@the-more-with(kadiri,ndivyo) | S2 mkopo=loan | V2 unavyokuwa=be | C2 mkubwa=big , | L@correlative-opens-main(ndivyo) ndivyo=thus | S malipo=payment ya_kila_mwezi=monthly | V yanavyokuwa=be | C makubwa=big>high [ zaidi=more ] .
      also: kadiri mkopo unavyokuwa mkubwa zaidi, ndivyo malipo ya kila mwezi yanavyokuwa makubwa.
      not: unavyokuwa > unaokuwa / kuwa @fixed-pair(kadiri,-vyo-) / kinavyokuwa @noun-class-agrees(mkopo)
    growing-together.3:
      say: L2 kadiri=extent:kadiri>more@the-more-with(kadiri,ndivyo) | V2 unavyosugua=rub+you | O2 macho=eye+PLURAL [ yako=your ] , | L@correlative-opens-main(ndivyo) ndivyo=thus | V yatakavyowasha=itch+they+FUTURE | M [ zaidi=more ] .
      also: (L2 V2 (O2 M) , L V / L2 V2 , L O2 V M)
      not: kadiri unavyosugua > kadiri unasugua @fixed-pair(kadiri,-vyo-) / zaidi unavyosugua / kuliko unavyosugua @the-more-with(kadiri,ndivyo)
    growing-together.4:
      say: L2 kadiri=extent:kadiri@the-more-with(kadiri,ndivyo) | V2 tunavyopunguza=reduce+we>less+we | V2b [ kutumia=use ] | O2 plastiki=plastic , | L@correlative-opens-main(ndivyo) ndivyo=thus | V tunavyopunguza=reduce+we>less+we | Vb kudhuru=harm-verb | O mazingira=environment .
    growing-together.5:
      say: L2 kadiri=extent:kadiri>long-time@the-more-with(kadiri,ndivyo) | S2 ukame=drought | V2 ulivyoendelea=continue+PAST>last-verb , | L@correlative-opens-main(ndivyo) ndivyo=thus | S ngano=wheat | V ilivyozidi=more:kuzidi+PAST | Vb kuwa=become | C ghali=expensive .
      also: L2 (S2 V2) , (L S) V Vb C
    story.1:
      say: S paka=cat wa=of Bwana_Silva=mr-silva | V anapanda=climb | P juu=high-adv sana=so-degree kwenye=at>up msonobari=pine-tree | L2 kiasi=extent kwamba=that-clause | V2 hakuna=exist+none>nobody | S2 anayeweza=can+RELATIVE | V2b kumfikia=reach+it .
    story.2:
      say: L2 kadiri=extent:kadiri | S2 majirani=neighbor+PLURAL | V2 wanavyozidi=more:kuzidi>loudly | V2b kupiga_kelele=shout , | L@correlative-opens-main(ndivyo) ndivyo=thus | V anavyotambaa=crawl+it | P mbali=far zaidi=more | Pb kwenye=at>along tawi=branch .
    story.3:
      say: S Leo=leo | V anapanda=climb | O mti=tree , | L2 lakini=but | V2 anaogopa=scared | M2 sana=so-degree | L3 kiasi=extent kwamba=that-clause | V3 hawezi=can+not+he | V3b kusogea=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S paka=cat | V anapiga_miayo=yawn , | V2 anamvuka=cross+he>step-verb+over+he , | L3 kisha=then>and | V3 anashuka=descend | V3b kula=eat>for | O3 chakula_cha_jioni=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S Bwana_Silva=mr-silva | V analeta=bring | O ngazi=ladder | L2 na=and | V2 kuahidi=promise | L3 kwamba=that-clause | V3 hatamwambia=tell+not | R3 mwandishi_wa_habari=journalist yeyote=any .
      clauses: 2=main 3=O2
  questions:
    - Kwa nini Leo anaacha kusogea? | Anaogopa. | Ameumia. | Koti lake limenasa.
    - Mwishowe nani anahitaji ngazi? | Leo. | Paka. | Mtoto wa jirani.

in-what-order:
  title: Mfuatano wa matukio
  patterns:
    earlier-past:
      name: Kilichokuwa kimeshatokea
      shape: S alipo+V , S alikuwa amesha+Vb
      notes: earlier-past-with(alikuwa_ame-) verb-agrees
      forms:
        - nimefika → nilikuwa nimefika
        - umeshafungwa → ulikuwa umeshafungwa
    time-limits:
      name: Kusema jambo linaanza au kuisha lini
      shape:
        - S V mara tu S atakapo+V
        - S V mpaka S V+e
      notes: as-soon-as-with(mara_tu) until-with(mpaka)
  sentences:
    earlier-past.1:
      say: V2 nilipofika=reach+i+when-link | P2 kwenye=at ubalozi=embassy , | V ulikuwa=be+it+PAST@earlier-past-with(ulikuwa_ume-) | Vb umeshafungwa=close+already+PASSIVE .
      also:
        - ubalozi ulikuwa umeshafungwa nilipofika.
        - nilipofika, ubalozi ulikuwa umeshafungwa.
        - V Vb V2 P2
      not: ulikuwa umeshafungwa > ulikuwa kufungwa @earlier-past-with(ulikuwa_ume-) / utakuwa umeshafungwa @tense-matches-time / ulikuwa kimeshafungwa @noun-class-agrees(ubalozi)
    earlier-past.2:
      say: S Mia=mia | V alitambua=realize+PAST | L2 [ kwamba=that-clause ] | V2 alikuwa=be+she+PAST@earlier-past-with(alikuwa_ame-) | V2b amelielewa=understand>misunderstand | M2 vibaya=bad>misunderstand | O2 swali=question la=of mteja=client .
      clauses: 2=O
      also:
        - S V L2 V2 V2b O2 M2
        - S V L2 V2b (O2 M2) ~V2
    earlier-past.3:
      say: S2 fundi_bomba=plumber | V2 alipofika=arrive+when-link , | V tulikuwa=be+we+PAST@earlier-past-with(tulikuwa_tume-) | Vb tumeshaziba=fix:kuziba+already | O sehemu=part inayovuja=leak-noun+RELATIVE .
      also: (V2 S2 , V Vb O / V Vb O (S2 V2))
      not: tulikuwa tumeshaziba > tulikuwa kuziba @earlier-past-with(tulikuwa_tume-) / tutakuwa tumeshaziba @tense-matches-time / tulikuwa wameshaziba @verb-agrees
    earlier-past.4:
      say: X [ je=QUESTION ] , | V ulikuwa=be+you+PAST@earlier-past-with(ulikuwa_ume-) | Vb umewahi=ever | Vc kutumia=use | O hadubini=microscope | L2 kabla_ya=before | V2 kuanza=start | V2b kusoma=study | O2 biolojia=biology ?
      also: (X , L2 V2 V2b O2 / L2 V2 V2b O2 , X) , V Vb Vc O
    earlier-past.5:
      say: S abiria=passenger | V walighadhabika=furious+PAST | L2 kwa_sababu=because | S2 mali=belongings zao=their | V2 zilikuwa=be+PAST@earlier-past-with(zilikuwa_zime-) | V2b zimetoweka=vanish+PERFECT .
      also:
        - L2 S2 V2 V2b , S V
        - S , L2 S2 V2 V2b , V
      not: zilikuwa zimetoweka > zilikuwa kutoweka @earlier-past-with(zilikuwa_zime-) / zimetoweka zilikuwa @second-verb-follows / zilikuwa wametoweka @noun-class-agrees(mali)
    time-limits.1:
      say: V nitakupigia_simu=call+i+you | L2 mara_tu=as-soon-as@as-soon-as-with(mara_tu) | S2 semina=seminar | V2 itakapoisha=end-verb+FUTURE+when-link .
      also: (L2 (S2 V2) , V / V L2 V2 S2)
      not: itakapoisha > itaisha / kuisha @fixed-pair(mara_tu,-po-) / ilipoisha @tense-matches-time
    time-limits.2:
      say: V koroga=stir+IMPERATIVE | O mchanganyiko=mixture | M taratibu=gently | L2 mpaka=until@until-with(mpaka) | V2 uwe=become+it+SUBJUNCTIVE | C2 laini=smooth .
      also: (V M O L2 V2 C2 / V M L2 O V2 C2 / M V O L2 V2 C2)
      not: uwe > ni / ulikuwa @subjunctive-for-future(mpaka) / kiwe @noun-class-agrees(mchanganyiko)
    time-limits.3:
      say: L2 mara_tu=as-soon-as@as-soon-as-with(mara_tu) | S2 kiongozi_wa_okestra=conductor | V2 alipotokea=appear+when-link , | S hadhira=audience | V ilianza=begin+PAST | Vb kupiga_makofi=clap .
      also: (L2 V2 S2 , S V Vb / S V Vb L2 (S2 V2))
      not: alipotokea > kutokea / atokee @fixed-pair(mara_tu,-po-) / atakapotokea @tense-matches-time
    time-limits.4:
      say: V hatuwezi=can+not+we | Vb kuanza=start | O mradi=project | L2 mpaka=until@until-with(mpaka) | V2 tupokee=receive+we+SUBJUNCTIVE | O2 malipo=payment .
      also: L2 V2 O2 , V Vb O
    time-limits.5:
      say: S watembea_kwa_miguu=pedestrian+PLURAL | V walisubiri=wait+PAST | M kwa_uvumilivu=patiently | L2 mpaka=until@until-with(mpaka) | S2 taa_ya_barabarani=traffic-light | V2 ilipokuwa=become+PAST | C2 ya_kijani=green .
      also:
        - M , S V L2 S2 V2 C2
        - (L2 S2 V2 C2 , S V M / S , M , V L2 S2 V2 C2)
    story.1:
      say: S Nina=nina | V aliifanyia_kazi=work+on | O tasnifu=thesis yake=her | L2 mpaka=until | S2 kompyuta=laptop yake=her mpakato=laptop+PART | V2 ilipoharibika=break-down | M2 ghafla=suddenly | T2 alfajiri=dawn .
    story.2:
      say: V alikuwa=be+she+PAST | Vb hajawahi=ever+not>never | Vc kuweka=put>make | O nakala_rudufu=backup , | L2 kwa_hiyo=so | V2 alimpigia_simu=call+she | O2 Tom=tom | M2 akilia=cry>tear .
      clauses: 2=main
    story.3:
      say: L2 mara_tu=as-soon-as | S2 Tom=tom>he | V2 aliposikia=hear+when-link | O2 habari=news hizo=that:hiyo , | V alimletea=bring+he+she | O nakala=copy iliyochapishwa=print+PASSIVE .
    story.4:
      say: S Nina=nina>she | V alikuwa=be+PAST | Vb amesahau=forget | L2 kwamba=that-clause | V2 alimtumia=send+she+he | O2 rasimu=draft | T2 Jumapili=sunday .
      clauses: 2=O
    story.5:
      say: V sikuelewa=understand+not+i | O chochote=anything>nothing , | L2 lakini=but | V2 nimekuwa=be+i | V2b nikiionyesha=show+it | M2 kwa_fahari=proudly | R2 kwa=to kila=every mteja=customer !
      clauses: 2=main
  questions:
    - Nina alikuwa amesahau nini? | Kwamba Tom alikuwa na rasimu. | Nenosiri lake. | Tarehe ya mtihani wake.
    - Tom amekuwa akifanya nini na tasnifu hiyo? | Anawaonyesha wateja. | Anasahihisha makosa yake. | Anaandika mapishi juu yake.

making-a-case:
  title: Kujenga hoja
  patterns:
    adding-a-point:
      name: Kuongeza hoja nzito zaidi
      shape:
        - S si C tu , bali pia ni C
        - S ha+V O tu , bali pia V O
      notes: not-only-with(si_…_tu,bali_pia) word-after-noun(tu)
    one-or-none:
      name: Kimoja kati ya viwili, au hakuna hata kimoja
      shape:
        - S V ama … au …
        - S ha+V … wala …
      notes: either-or-with(ama_…_au) neither-nor-with(wala) negative-concord(wala)
  sentences:
    adding-a-point.1:
      say: S fleti=apartment hii=this | V si=be+not | C ya_starehe=cozy | X tu=only , | L2 bali=but-rather>but@not-only-with(si_…_tu,bali_pia) | X2 [ pia=also ] | V2 [ ni=be ] | C2 ya_bei_nafuu=affordable .
      clauses: 2=main
      also:
        - hii fleti si ya starehe tu, bali pia ni ya bei nafuu.
        - S V (C X) , L2 (X2 V2 C2 / V2 (X2 C2))
        - S V X V2 C , L2 (X2 C2)
        - hii fleti si tu ya starehe, bali pia ni ya bei nafuu.
        - hii fleti si ya starehe tu, bali ni ya bei nafuu pia.
        - hii fleti si tu ya starehe, bali ni ya bei nafuu pia.
      not: bali > bila / kuliko / ili @not-only-with(si_…_tu,bali_pia)
    adding-a-point.2:
      say: S nishati=energy:nishati ya_jua=solar | V si=be+not | C safi=clean [ zaidi=more ] | X tu=only , | L2 bali=but-rather>but@not-only-with(si_…_tu,bali_pia) | X2 [ pia=also ] | V2 [ ni=be ] | C2 nafuu=cheap:nafuu | M2 kuliko=than makaa_ya_mawe=coal .
      clauses: 2=main
      also:
        - nishati ya jua si safi tu, bali pia ni nafuu zaidi kuliko makaa ya mawe.
        - S V (C X) , L2 ((X2 V2) C2 M2 / V2 C2 (X2 M2))
        - S V ((C X) M2 / C M2 X) , L2 (X2 V2-C2)
        - S V X V2 C , L2 (X2 C2) M2
        - nishati ya jua si tu safi, bali pia ni nafuu zaidi kuliko makaa ya mawe.
    adding-a-point.3:
      say: V hukubaini=identify+not+you | O tatizo=problem | X tu=only , | L2 bali=but-rather>but@not-only-with(tu,bali_pia) | X2 [ pia=also ] | V2 ulipata=find+PAST | O2 suluhisho=solution .
      clauses: 2=main
      also: V (O X) , L2 (X2 V2 O2 / V2 (X2 O2))
      not: hukubaini > hulibaini / hapana ulibaini @past-negation-with(-ku-) / kutobaini @verb-agrees
    adding-a-point.4:
      say: S chanjo=vaccine | V hazilindi=protect+not | O watoto=child+PLURAL wetu=our | X tu=only , | Ob bali=but-rather>but@not-only-with(tu,bali_pia) [ pia=also ] jamii=community nzima=whole .
      also:
        - S V X O , Ob
        - chanjo hazilindi watoto wetu tu, bali jamii nzima pia.
        - chanjo hazilindi tu watoto wetu, bali jamii nzima pia.
      not: bali pia > pia bali @word-before-word(bali,pia) / bila pia / kuliko pia @not-only-with(tu,bali_pia)
    adding-a-point.5:
      say: S [ yeye=she ] | V si=be+not | C mfanyakazi_mwenzangu=colleague+my | X tu=only , | L2 bali=but-rather>but@not-only-with(si_…_tu,bali_pia) | X2 [ pia=also ] | V2 [ ni=be ] | C2 rafiki=friend yangu=my wa_karibu=close-adj [ zaidi=most:zaidi ] .
      clauses: 2=main
      also:
        - S V (C X) , L2 (X2 V2 C2 / V2 (X2 C2))
        - S V X V2 C , L2 (X2 C2)
    one-or-none.1:
      say: V tunaweza=can+we | L ama=either@either-or-with(ama_…_au) | Vb kuahirisha=postpone | O kongamano=conference | L2 au=or | V2 kulifanya=hold-event+it | P2 mtandaoni=online .
      clauses: 2=main
      also:
        - L V Vb O L2 V2 P2
        - V (Vb O L2 V2 P2 / V2 O P2 L2 Vb) ~L
        - V Vb O L V2 P2 ~L2
        - V L V2 O P2 L2 Vb
      not: au > wala @word-for-this-sense(au,wala) / na / bali @fixed-pair(ama,au)
    one-or-none.2:
      say: V sina=have+not+i | O muda=time wala=nor@neither-nor-with(wala) nguvu=energy za=of>for kugombana=argue>argument-quarrel .
      also: sina nguvu za kugombana wala muda.
      not: sina muda wala > nina muda wala @negative-concord(wala) / sina muda bali / sina muda si @neither-nor-with(wala)
    one-or-none.3:
      say: V unaweza=can+you | Vb kuwasilisha=submit | O maombi=application [ yako=your ] | M ama=either@either-or-with(ama_…_au) mtandaoni=online au=or ana_kwa_ana=in-person .
      also:
        - unaweza kuwasilisha maombi yako ama ana kwa ana au mtandaoni.
        - unaweza kuwasilisha maombi yako mtandaoni au ana kwa ana.
        - unaweza kuwasilisha maombi yako ana kwa ana au mtandaoni.
        - unaweza kuwasilisha maombi yako mtandaoni ama ana kwa ana.
        - unaweza kuwasilisha maombi yako ana kwa ana ama mtandaoni.
        - unaweza ama kuwasilisha maombi yako mtandaoni au ana kwa ana.
        - O V Vb M
    one-or-none.4:
      say: S si=not>neither muuzaji=seller wala=nor@neither-nor-with(si_…_wala) mtengenezaji=manufacturer | V aliyejibu=answer+PAST | O lalamiko=complaint langu=my .
      also: si mtengenezaji wala muuzaji aliyejibu lalamiko langu.
      not: wala mtengenezaji > mtengenezaji wala @word-before-noun(wala) / hapana mtengenezaji / kuliko mtengenezaji @fixed-pair(si,wala)
    one-or-none.5:
      say: L ama=either@either-or-with(ama_…_au) | S kipimajoto=thermometer hiki=this | V ni=be | C kibovu=faulty | L2 au=or | V2 una=have+you | O2 homa=fever kali=sharp>high .
      clauses: 2=main
      also:
        - L V2 O2 L2 S V C
        - ama hiki kipimajoto ni kibovu au una homa kali.
        - (S V C L2 V2 O2 / V2 O2 L2 S V C) ~L
        - (S V C L V2 O2 / V2 O2 L S V C) ~L2
        - S L V C L2 V2 O2
        - hiki kipimajoto ni kibovu au una homa kali.
        - ama una homa kali au hiki kipimajoto ni kibovu.
    story.1:
      say: S kitindamlo=dessert kipya=new cha=of Tom=tom | V hakina=contain+not | O mapichi=peach+PLURAL tu=only , | Ob bali=but-rather>but pia=also zeituni=olive .
    story.2:
      say: S si=not>neither Mia=mia wala=nor Leo=leo | V anayeweza=can | Vb kula=eat | O zaidi=more ya=of>than kijiko=spoonful kimoja=one .
    story.3:
      say: X kusema_kweli=frankly , | Xb lazima=must | L ama=either | V ubadilishe=change+you | O mapishi=recipe:mapishi | L2 au=or | V2 utafute=look-for>find | O2 marafiki=friend+PLURAL jasiri=brave zaidi=more .
      clauses: 2=main
    story.4:
      say: V2 akiwa=be | V2b ameudhika=offended | M2 kidogo=slightly , | S Tom=tom | V anaongeza=add | O siki=vinegar | L3 na=and | V3 kukiandaa=serve | O3 kitindamlo=dessert | M3 kama=as saladi=salad .
      clauses: 3=main
    story.5:
      say: S marafiki=friend+PLURAL zake=his | V wanakula=eat | O kila_kitu=everything | L2 na=and | V2 kumwita=call-name+he | C2 gwiji=genius .
      clauses: 2=main
  questions:
    - Tom anaongeza nini kwenye chakula hicho? | Siki. | Asali. | Krimu.
    - Mia na Leo wanaionaje saladi? | Wanaipenda sana. | Ni chachu mno. | Ina sukari nyingi mno.

adding-detail:
  title: Kuongeza maelezo
  patterns:
    owner-or-place:
      name: Kueleza kwa mmiliki au mahali
      shape:
        - O ambaye S -ake V
        - O ambapo S V
      notes: whose-with(ambaye_…_-ake) where-clause-with(ambapo)
      forms:
        - mtu → ambaye binti yake
        - watu → ambao safari zao
    extra-information:
      name: Kuongeza habari ya ziada
      shape: S , ambaye V … , V O
      notes: extra-information relative-word-first
      forms:
        - jirani → ambaye
        - kinu → ambacho
        - daraja → ambalo
        - nyumba → ambayo
  sentences:
    owner-or-place.1:
      say: V nina=have+i | O mfanyakazi_mwenzangu=colleague | L2 ambaye=whose-link@whose-with(ambaye_…_yake) | S2 binti=daughter yake=her | V2 hupiga=play-music+HABITUAL | O2 selo=cello .
      clauses: 2=in-O
      not: ambaye binti yake > nani binti yake @word-for-this-sense(ambaye,nani) / ambacho binti yake @noun-class-agrees(mfanyakazi) / ambaye yake binti @owner-after-thing
    owner-or-place.2:
      say: S hiki=this | V ndicho=be+EMPHASIS | C kijumba=cottage | L2 ambamo=where-link:ambamo@where-clause-with(ambamo) | V2 tulikaa=spend-time+we | M2 pamoja=together | T2 [ katika=in ] kiangazi=summer chetu=our cha_kwanza=first .
      clauses: 2=in-C
      also:
        - (S V C / C S V) L2 V2 (M2 T2)
        - S C V L2 V2 (M2 T2)
    owner-or-place.3:
      say: S abiria=passenger | L2 ambao=whose-link@whose-with(ambao_…_zao) | S2 safari=flight zao=their [ za_ndege=flight+PART ] | V2 zilifutwa=cancel+PASSIVE | V watapokea=receive+FUTURE | O fidia=compensation .
      clauses: 2=in-S
      not: ambao > nani @word-for-this-sense(ambao,nani) / ambaye / ambacho @noun-class-agrees(abiria)
    owner-or-place.4:
      say: X [ je=QUESTION ] , | V unajua=know+you | O mahali=place | L2 ambapo=where-link@where-clause-with(ambapo) | V2 ninaweza=can+i | V2b kukodi=rent-verb | O2 skuta=scooter ?
      clauses: 2=in-O
      not: ambapo > ambaye / ambacho / ambalo @noun-class-agrees(mahali)
    owner-or-place.5:
      say: S Leo=leo | V alimhoji=interview-verb+PAST | O mwandishi=author | L2 ambaye=whose-link@whose-with(ambaye_…_yake) | S2 riwaya=novel yake=his ya_kwanza=first | V2 iliuzwa=sell+PASSIVE>become+bestseller | M2 sana=very>bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S jirani=neighbor yangu=my , | L2 ambaye=RELATIVE@extra-information | V2 ni=be | C2 mhandisi=engineer mstaafu=retired , | V alitengeneza=repair+PAST | O darubini=telescope yangu=my .
      clauses: 2=in-S
      also: S , C2 , V O ~L2 ~V2
      not: ambaye > nani @word-for-this-sense(ambaye,nani) / ambayo / ambao @noun-class-agrees(jirani)
    extra-information.2:
      say: S kinu=mill cha_zamani=old , | L2 ambacho=RELATIVE@extra-information | V2 kilikuwa=be+PAST | C2 kitupu=empty | T2 kwa=for-duration miongo=decade+PLURAL [ kadhaa=several ] , | T sasa=now | V ni=be | C jumba_la_makumbusho=museum .
      clauses: 2=in-S
      also:
        - S , L2 (V2-C2 T2) , (T V-C)
        - T S , L2 (V2-C2 T2) , V C
      not: ambacho > ambaye / ambalo @noun-class-agrees(kinu) / gani @word-for-this-sense(ambacho,gani)
    extra-information.3:
      say: S Bi._Novak=ms-novak , | L2 ambaye=RELATIVE@extra-information | T2 mara_chache=seldom [ sana=very ] | V2 humsifu=praise+HABITUAL | O2 mtu=person>anyone , | V aliuita=call-name+PAST | O mchoro=sketch wangu=my | C kazi_bora=masterpiece .
      clauses: 2=in-S
      also:
        - S , L2 V2 O2 T2 , V O C
        - S , L2 V2 T2 O2 , V O C
    extra-information.4:
      say: S kitambaa=fabric hiki=this , | L2 ambacho=RELATIVE@extra-information | V2 nilikinunua=buy+i+PAST | P2 India=india , | V kilitiwa_rangi=dye+PASSIVE | M kwa=by:kwa mkono=hand .
      clauses: 2=in-S
      also: hiki kitambaa, ambacho nilikinunua India, kilitiwa rangi kwa mkono.
      not: ambacho > ambaye / ambayo @noun-class-agrees(kitambaa) / kwamba @word-for-this-sense(ambacho,kwamba)
    extra-information.5:
      say: T mara_nyingi=often | S Leo=leo | V hurudi=return+HABITUAL | P Kairo=cairo , | L2 ambako=where-link:ambako@extra-information | V2 aliwahi=ever+he>once-formerly+he | V2b kusomea=study | O2 uandishi_wa_habari=journalism .
      clauses: 2=in-P
      also: S (T V P / V (T P)) , L2 V2 V2b O2
    story.1:
      say: P sokoni=market+at , | S Mia=mia , | L2 ambaye=RELATIVE | V2 anapenda_sana=adore | O2 vitabu=book+PLURAL vya_zamani=old , | V anakuta=find:kukuta | O picha=photo | Pb ndani_ya=in:ndani_ya kimojawapo=one+of+they .
      clauses: 2=in-S
    story.2:
      say: V inamwonyesha=show+it | O mwanamke=woman kijana=young | P kwenye=on:kwenye baraza=porch ya=of nyumba=house | V2 anamoishi=live+RELATIVE+where-link | S2 Bwana_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V anaipeleka=take-somewhere>bring | O picha=photo | R kwa=to Bwana_Silva=mr-silva , | L2 ambaye=RELATIVE | V2 anaitazama=gaze+it | M2 kimya=silence:kimya .
      clauses: 2=in-R
    story.4:
      say: S huyu=this | V ni=be | C mke=wife wangu=my , | L2 ambaye=whose-link | O2@topic-first kitabu=book chake=her alichokipenda=love+RELATIVE>favorite zaidi=most:zaidi | V2 nilimwazima=lend+i | R2 mtu_fulani=someone | T2 miaka=year+PLURAL arobaini=forty iliyopita=ago .
      clauses: 2=in-C
    story.5:
      say: T asubuhi=morning inayofuata=next:-nayofuata , | V anakikuta=find:kukuta+he | O kitabu=book hicho=that:hiyo | P barazani=porch+on pake=his , | M pamoja_na=with:pamoja_na kijibarua=note kutoka_kwa=from Mia=mia .
  questions:
    - Kitabu hicho kilikuwa kimepatwa na nini? | Bwana Silva alikuwa amemwazima mtu. | Mke wake alikuwa amekiuza. | Mwizi alikuwa amekichukua.
    - Bwana Silva anakuta nini asubuhi inayofuata? | Kitabu alichokipenda mke wake. | Picha nyingine. | Barua ya zamani.

decisions:
  title: Maamuzi
  patterns:
    action-left-out:
      name: Kubadili au kuacha tendo
      shape:
        - badala ya ku+V O , S V
        - S V bila ku+V O
      notes: instead-with(badala_ya) without-doing-with(bila) verb-form-after(bila,INFINITIVE)
    preferring-an-action:
      name: Kupendelea tendo moja kuliko jingine
      shape:
        - S V ku+Vb kuliko ku+V
        - afadhali V+e kuliko ku+V
      notes: preference-with(kupendelea) preference-with(afadhali) than-with(kuliko)
  sentences:
    action-left-out.1:
      say: L2 badala=instead-of@instead-with(badala_ya) ya=instead-of+PART | V2 kununua=buy | O2 kompyuta_mpakato=laptop mpya=new , | V nilitengeneza=repair+i+PAST | O [ ile=that ] ya_zamani=old .
      also: V O L2 V2 O2
      not: ya kununua > ya nilinunua / ya nunua @verb-form-after(badala_ya,INFINITIVE) / kununua @word-needed(ya)
    action-left-out.2:
      say: V alisaini=sign+he+PAST | O mkataba_wa_upangaji=lease | L2 bila=without@without-doing-with(bila) | V2 kushauriana=consult | M2 na=with wakili=lawyer .
      also: L2 V2 M2 , V O
      not: kushauriana > alishauriana / hakushauriana / shauriana @verb-form-after(bila,INFINITIVE)
    action-left-out.3:
      say: V tunapaswa=should+we | Vb kushirikiana=cooperate | L2 badala=instead-of@instead-with(badala_ya) ya=instead-of+PART | V2 kulaumiana=blame+each-other .
      also: L2 V2 , V Vb
      not: ya kulaumiana > ya tunalaumiana / ya tulilaumiana @verb-form-after(badala_ya,INFINITIVE) / na kulaumiana @fixed-pair(badala,ya)
    action-left-out.4:
      say: X [ je=QUESTION ] , | V unaweza=can+you | Vb kuelewa=understand | O filamu=movie hii=this | L2 bila=without@without-doing-with(bila) | V2 kusoma=read | O2 manukuu=subtitle ?
      also:
        - (X , L2 V2 O2 / L2 V2 O2 , X) , V Vb O
        - je, unaweza kuelewa hii filamu bila kusoma manukuu?
        - je, bila kusoma manukuu, unaweza kuelewa hii filamu?
    action-left-out.5:
      say: L2 badala=instead-of@instead-with(badala_ya) ya=instead-of+PART | V2 kuuza=sell | O2 piano=piano [ yao=their ] , | V waliitoa_msaada=donate+they+it | R kwa=to shule=school .
      also: (V R L2 V2 O2 / V O2 R L2 V2)
    preferring-an-action.1:
      say: X@particle-first(afadhali) [ ni=be ] afadhali=prefer:afadhali@preference-with(afadhali) | V nitembee=walk+i+SUBJUNCTIVE | L2 kuliko=than | V2 kupanda=take-transport | O2 basi=bus lililojaa_watu=crowded .
      also: L2 V2 O2 , X V
      not: nitembee kuliko > nitembea kuliko @verb-form-after(afadhali,SUBJUNCTIVE) / nitembee kwamba / nitembee kutoka @than-with(kuliko)
    preferring-an-action.2:
      say: X [ je=QUESTION ] , | V ungependelea=prefer+you@preference-with(kupendelea) | Vb kukatakata=chop | O vitunguu=onion+PLURAL | L2 au=or | V2 kumenya=peel | O2 viazi=potato+PLURAL ?
      clauses: 2=main
      also: X , V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S wafanyakazi=employee+PLURAL wengi=many | V wanapendelea=prefer@preference-with(kupendelea) | Vb kufanya_kazi=work | P nyumbani=home | L2 kuliko=than | V2 kusafiri_kwenda_kazini=commute | T2 kila=every siku=day .
      also:
        - (S V Vb P L2 T2 V2 / L2 V2 T2 , S V Vb P)
        - wafanyakazi wengi wanapendelea zaidi kufanya kazi nyumbani kuliko kusafiri kwenda kazini kila siku.
        - wafanyakazi wengi wanapendelea kufanya kazi nyumbani zaidi kuliko kusafiri kwenda kazini kila siku.
      not: kuliko > kwamba / kutoka / zaidi @than-with(kuliko)
    preferring-an-action.4:
      say: X@particle-first(afadhali) [ ni=be ] afadhali=prefer:afadhali@preference-with(afadhali) | V tupoteze=lose+we+SUBJUNCTIVE | O pesa=money | L2 kuliko=than | V2 kuwadanganya=deceive | O2 wateja=client+PLURAL [ wetu=our ] .
      also: L2 V2 O2 , X V O
      not: tupoteze > tupoteza / tunapoteze / poteze @verb-form-after(afadhali,SUBJUNCTIVE)
    preferring-an-action.5:
      say: S Sara=sara | V anapendelea=prefer@preference-with(kupendelea) | Vb kutatua=solve | O matatizo=problem+PLURAL | L2 kuliko=than | V2 kuyalalamikia=complain+about+they .
      also: L2 V2 , S V Vb O
    story.1:
      say: S hospitali=hospital yenye_hadhi=prestigious nchini=country+in Kanada=canada | V inampa=give>offer | R Sara=sara | O nafasi=job:nafasi ya=of>as ukurugenzi=director:ukurugenzi yenye_mshahara_mzuri=well-paid .
    story.2:
      say: L2 badala_ya=instead-of | V2 kusherehekea=celebrate , | V anafagia=sweep+she | O baraza=terrace | L3 bila=without | V3 kusema=say | O3 neno=word .
    story.3:
      say: X kusema_kweli=frankly , | Xb afadhali=prefer:afadhali | V nitibu=treat-medically+i | O wagonjwa=patient+PLURAL | L2 kuliko=than | V2 kukaa=sit | P2 mikutanoni=meeting+in | T2 siku=day nzima=whole>all .
    story.4:
      say: L basi=then:basi | V tubaki=stay+we+SUBJUNCTIVE | P katika=in mji=town | L2 ambapo=where-link | V2 una=have+you>be+you | O2 furaha=happiness>happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V anafarijika=relieved , | L2 na=and | S2 Omar=omar | V2 anakiri=confess | L3 kwamba=that-clause | X3 hata_hivyo=anyway | V3 amepoteza=lose+he | O3 pasipoti=passport zao=their .
      clauses: 2=main 3=O2
  questions:
    - Kwa nini Sara haitaki kazi hiyo? | Anapendelea kutibu wagonjwa. | Mshahara ni mdogo. | Kanada kuna baridi mno.
    - Omar anakiri nini? | Amepoteza pasipoti. | Amenunua tiketi. | Anaogopa kupanda ndege.

in-a-meeting:
  title: Mkutanoni
  patterns:
    said-or-believed:
      name: Yanayosemwa au kuaminiwa
      shape:
        - inasemekana kwamba S V
        - S V+wa ku+Vb
      notes: hearsay-with(inasemekana) that-clause-with(kwamba)
      forms:
        - kusema → inasemekana
        - kuamini → inaaminika
        - kukadiria → inakadiriwa
    recommending-and-insisting:
      name: Kupendekeza na kusisitiza
      shape: S V kwamba S V+e
      notes: demand-takes-form(SUBJUNCTIVE) content-after-verb
      forms:
        - tunaahirisha → tuahirishe
        - anafika → afike
  sentences:
    said-or-believed.1:
      say: V inasemekana=say+IMPERSONAL@hearsay-with(inasemekana) | L2 [ kwamba=that-clause ] | S2 mkurugenzi=director mpya=new | V2 ni=be | C2 mkali=demanding sana=very .
      clauses: 2=S
      also: S2 V L2 V2 C2
      not: inasemekana > kusemekana / kinasemekana / inaambia @hearsay-with(inasemekana)
    said-or-believed.2:
      say: S faida=profit yetu=our | V inatarajiwa=expect+PASSIVE@hearsay-with(inatarajiwa) | Vb kupanda=rise | M kwa_kiasi_kikubwa=significantly | T mwaka=year ujao=next .
      also: ((S T) V Vb M / S V Vb T M)
      not: inatarajiwa kupanda > wanatarajiwa kupanda / kinatarajiwa kupanda @noun-class-agrees(faida) / inatarajiwa panda @verb-form-after(inatarajiwa,INFINITIVE)
    said-or-believed.3:
      say: V inaaminika=believe+IMPERSONAL@hearsay-with(inaaminika) | L2 [ kwamba=that-clause ] | S2 waya=cable mbovu=faulty | V2 ulisababisha=cause+PAST | O2 moto=fire-blaze [ huo=that:hiyo ] .
      clauses: 2=S
      also: S2 V L2 V2 O2
      not: inaaminika > inaamini / kuaminika / ni kuamini @hearsay-with(inaaminika)
    said-or-believed.4:
      say: V inaripotiwa=report-verb+PASSIVE@hearsay-with(inaripotiwa) | L2 [ kwamba=that-clause ] | S2 mashirika=corporation+PLURAL [ hayo=that:hiyo ] mawili=two | V2 yanapanga=plan-verb | V2b kuungana=merger:kuungana .
      clauses: 2=S
      also:
        - S2 V L2 V2 V2b
        - inaripotiwa kwamba mashirika mawili hayo yanapanga kuungana.
        - inaripotiwa kwamba hayo mashirika mawili yanapanga kuungana.
        - mashirika mawili hayo inaripotiwa kwamba yanapanga kuungana.
    said-or-believed.5:
      say: V inakadiriwa=estimate+PASSIVE@hearsay-with(inakadiriwa) | L2 [ kwamba=that-clause ] | S2 mradi=project | V2 utachukua=take-time+FUTURE | T2@duration-after-verb miaka=year>decade kumi=ten>decade .
      clauses: 2=S
      also: S2 V L2 V2 T2
    recommending-and-insisting.1:
      say: V ninapendekeza=recommend+i | L2 [ kwamba=that-clause ] | V2 uweke=put+you+SUBJUNCTIVE>make+you@demand-takes-form(SUBJUNCTIVE) | O2 nakala_rudufu=backup ya=of data=data [ yako=your ] .
      clauses: 2=O
      not: uweke > unaweka / uliweka / uweka @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S Bi._Novak=ms-novak | V anasisitiza=insist | L2 [ kwamba=that-clause ] | S2 kila=every mfanyakazi=employee | V2 afike=arrive+SUBJUNCTIVE>be@demand-takes-form(SUBJUNCTIVE) | T2 kwa_wakati=on-time>punctual .
      clauses: 2=O
      not: afike > afika / fika @demand-takes-form(SUBJUNCTIVE) / wafike @verb-agrees
    recommending-and-insisting.3:
      say: V ninapendekeza=suggest+i | L2 [ kwamba=that-clause ] | V2 tuahirishe=postpone+we+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 kampeni=campaign ya=of matangazo=advertising | T2 mpaka=until majira_ya_kuchipua=spring .
      clauses: 2=O
    recommending-and-insisting.4:
      say: S wafanyakazi=worker+PLURAL | V walidai=demand+PAST | L2 [ kwamba=that-clause ] | S2 kampuni=company | V2 iongeze=add+SUBJUNCTIVE>raise@demand-takes-form(SUBJUNCTIVE) | O2 mishahara=wage+PLURAL [ yao=their ] .
      clauses: 2=O
    recommending-and-insisting.5:
      say: X [ je=QUESTION ] , | V unapendekeza=recommend+you | L2 [ kwamba=that-clause ] | V2 nitafute=look-for+i+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 msambazaji=supplier mwingine=other ?
      clauses: 2=O
      not: nitafute > ninatafuta / nilitafuta / nimetafuta @demand-takes-form(SUBJUNCTIVE)
    story.1:
      say: V inasemekana=say+IMPERSONAL | L2 kwamba=that-clause | S2 mteja=client mpya=new , tajiri=wealthy mmiliki_wa_benki=banker , | V2 anachukia=hate | V2b kusubiri=wait .
      clauses: 2=S
    story.2:
      say: V ninasisitiza=insist+i | L2 kwamba=that-clause | V2 uwe=be+you+SUBJUNCTIVE | P2 hapa=here | T2 kesho=tomorrow | T2b saa=oclock tatu=three>nine kamili=precisely .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V anafika=arrive | M amechelewa=late>late-adv kwa=for-duration dakika=minute ishirini=twenty , | L2 na=and | M2 kwa_wasiwasi=nervously | V2 anaingia=enter | P2 katika=in chumba=conference-room kitupu=empty cha_mikutano=conference-room+PART .
      clauses: 2=main
    story.4:
      say: X je=QUESTION , | V tumempoteza=lose+we | O mteja=client | M kwa_sababu=because-of yangu=my>i ?
    story.5:
      say: V anatarajiwa=expect+he+PASSIVE | T saa=oclock nne=four>ten , | L2 lakini=but | V2 nilisema=say+i | O2 saa=oclock tatu=three>nine | L3 kwa_sababu=because | V3 ninakujua=know+i+you | M3 vizuri=well .
      clauses: 2=main 3=under-2
  questions:
    - Mia amechelewa kwa muda gani? | Dakika ishirini. | Dakika tano. | Saa nzima.
    - Kwa nini mteja hayupo? | Mkutano unaanza baadaye. | Ameshaondoka. | Aliachwa na treni.

two-sides:
  title: Pande mbili
  patterns:
    contrasting-facts:
      name: Kutofautisha mambo mawili
      shape: S V O , ilhali S V O
      notes: whereas-with(ilhali) parallel-halves
    despite-obstacles:
      name: Yanayobaki kweli licha ya kikwazo
      shape:
        - licha ya M , S V O
        - S V hata kama S V
      notes: despite-with(licha_ya) even-if-with(hata_kama)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V hutarajia=expect+HABITUAL>optimist | O mema=good:-ema>optimist , | L2 ilhali=whereas@whereas-with(ilhali) | S2 mke=wife wake=his | V2 hutarajia=expect+HABITUAL>pessimist | O2 mabaya=bad>pessimist .
      also:
        - L2 S V O , S2 V2 O2
        - S2 V2 O2 , L2 S V O
        - S V O , L2 S2 O2 ~V2
      not: ilhali > ili / badala_ya / licha_ya @whereas-with(ilhali)
    contrasting-facts.2:
      say: S [ mimi=i ] | V ninapenda=like+i | O usanifu_majengo=architecture wa_kisasa=contemporary , | L2 ilhali=whereas@whereas-with(ilhali) | S2 kaka=older-brother yangu=my | V2 anapendelea=prefer | O2 makasri=castle+PLURAL ya_enzi_za_kati=medieval .
      also:
        - S2 V2 O2 , L2 S V O
        - L2 S V O , S2 V2 O2
    contrasting-facts.3:
      say: S idadi_ya_watu=population wa_mijini=urban | V inaongezeka=multiply>grow , | L2 ilhali=whereas@whereas-with(ilhali) | S2 idadi_ya_watu=population wa_vijijini=rural | V2 inapungua=shrink .
      also:
        - S2 V2 , L2 S V
        - (L2 S V , S2 V2 / L2 S2 V2 , S V)
      not: ilhali > ili / kuliko / wakati_wa @whereas-with(ilhali)
    contrasting-facts.4:
      say: S [ wewe=you ] | V una=have+you | O mshahara=salary thabiti=fixed , | L2 ilhali=whereas@whereas-with(ilhali) | S2 kipato=income changu=my | V2 hubadilika=change-intransitive+HABITUAL | T2 kila=every mwezi=month .
      also:
        - (S V O , L2 (S2 T2) V2 / S2 V2 T2 , L2 S V O)
        - L2 S V O , S2 V2 T2
    contrasting-facts.5:
      say: X kwa_kawaida=usually | S bundi=owl | V huwinda=hunt+HABITUAL | T usiku=night , | L2 ilhali=whereas@whereas-with(ilhali) | S2 tai=eagle | V2 huwinda=hunt+HABITUAL | T2 mchana=daytime .
      also:
        - (S (X V-T) , L2 S2 V2 T2 / (X S2) V2 T2 , L2 S V T / S2 V2 T2 , L2 (X S) V T)
        - (X S) V T , L2 S2 T2 ~V2
        - (L2 (X S) V T , S2 V2 T2 / S V T , L2 (X S2) V2 T2)
      not: ilhali > ili / wapi / badala_ya @whereas-with(ilhali)
    despite-obstacles.1:
      say: M licha=despite@despite-with(licha_ya) ya=despite+PART mvua=rain kubwa=heavy-intense , | V alimaliza=finish+she+PAST | O marathoni=marathon yake=her ya_kwanza=first .
      also: V O M
      not: licha ya > licha @word-needed(ya) / ingawa ya @word-for-this-sense(licha_ya,ingawa) / licha wa @fixed-pair(licha,ya)
    despite-obstacles.2:
      say: V nitaendelea=continue+i+FUTURE | Vb kuandika=write | L2 hata=even>even-if@even-if-with(hata_kama) kama=if>even-if | V2 hakuna=exist+none>nobody | S2@existing-thing-after-verb [ mtu=person>nobody ] | V3 atakayechapisha=publish+RELATIVE | O3 riwaya=novel yangu=my .
      clauses: 3=in-S2
      also: L2 V2 S2 V3 O3 , V Vb
      not: hata kama > licha_ya @word-for-this-sense(hata_kama,licha_ya) / hata kwamba / hata ili @even-if-with(hata_kama)
    despite-obstacles.3:
      say: M licha=despite@despite-with(licha_ya) ya=despite+PART pensheni=pension yake=his ndogo=modest-small , | T daima=always | V huwasaidia=help+HABITUAL | O majirani=neighbor+PLURAL [ zake=his ] | Mb kwa_ukarimu=generously .
      also:
        - (M , (T V (O Mb) / V (T O Mb)) / (T V (O Mb) / V (T O Mb)) M)
        - (M , V O (T Mb) / V O (T Mb) M)
    despite-obstacles.4:
      say: X [ ni=be ] lazima=must | V mtii=obey+you-plural+SUBJUNCTIVE | O kanuni=rule | L2 hata=even>even-if@even-if-with(hata_kama) kama=if>even-if | V2 zinaonekana=seem+they | V2b [ kuwa=be ] | C2 za_kipuuzi=absurd .
      also:
        - L2 V2 V2b C2 , X V O
        - L2 O V2 V2b C2 , X V
      not: hata kama > licha_ya @word-for-this-sense(hata_kama,licha_ya) / hata ili / bila kama @even-if-with(hata_kama)
    despite-obstacles.5:
      say: M licha=despite@despite-with(licha_ya) ya=despite+PART vikwazo=setback+PLURAL kadhaa=several , | T bado=still | V tuna=have+we>be+we | O matumaini=optimistic | Mb kuhusu=about matokeo=outcome .
      also:
        - (T V O Mb M / M , V O (T Mb))
        - (M , V T O Mb / T , M , V O Mb)
    story.1:
      say: S Nina=nina | V anataka=want | Vb kutazama=watch | O nyota=star , | L2 ilhali=whereas | S2 Leo=leo | V2 anataka=want | V2b kubaki=stay | P2 kando_ya=next-to meko=fireplace .
    story.2:
      say: V nitapanda=climb+i>go+up+i | O kilima=hill | L2 hata_kama=even-if | V2 itanibidi=must:kubidi+i | V2b niende=go | M2 peke_yangu=alone .
    story.3:
      say: M licha_ya=despite upepo=wind wa_baridi_kali=icy , | S Leo=leo | V anambebea=carry+her | O darubini=telescope | L2 huku=while:huku>and | V2 akinung'unika=grumble | M2 bila_kukoma=constantly .
    story.4:
      say: P kileleni=top+at , | V anatazama=look+he | M kupitia=through darubini=telescope | L2 na=and | V2 kushika_pumzi=gasp | M2 kwa=with:kwa mshangao=amazement .
      clauses: 2=main
    story.5:
      say: T saa=hour mbili=two baadaye=later , | S Nina=nina | V anataka=want | Vb kurudi=return>go | P nyumbani=home | M kwa_udi_na_uvumba=desperately , | L2 ilhali=whereas | S2 Leo=leo | V2 anakataa=refuse | V2b kuondoka=leave .
  questions:
    - Leo anafanya nini wanapopanda kilima? | Anabeba darubini. | Anaimba wimbo. | Anapiga picha.
    - Mwishowe nani anataka kurudi nyumbani? | Nina. | Leo. | Wote wawili.
