people-and-things:
  title: Watu na vitu
  patterns:
    one-who-does:
      name: Kueleza mtu au kitu kwa tendo lake
      shape:
        - S V O anaye+V …
        - S anaye+V … ni C
      notes: relative-by-verb-form(anaye-) relative-after-noun
      forms:
        - mtu → anayeenda
        - watu → wanaoenda
        - kivuko → kinachoenda
        - basi → linaloenda
        - treni → inayoenda
    thing-acted-on:
      name: Kueleza kitu kwa kinachotendewa
      shape: S aliyoi+V S ni C
      notes: relative-with(-yo-) relative-after-noun subject-after-verb
      forms:
        - pai → aliyoinunua
        - mkufu → alioununua
        - kitabu → alichokinunua
        - zawadi → alizozinunua
  sentences:
    one-who-does.1:
      say: V ninamfahamu=know-person+i | O fundi=mechanic | V2 anayetengeneza=repair+RELATIVE@relative-with(-ye-) | O2 pikipiki=motorcycle za_zamani=old .
      clauses: 2=in-O
      not: anayetengeneza > nani anatengeneza @word-for-this-sense(-ye-,nani) / wanaotengeneza / kinachotengeneza @noun-class-agrees(fundi)
    one-who-does.2:
      say: S mwanamke=woman | V2 anayeishi=live+RELATIVE@relative-with(-ye-) | P2 ghorofani=upstairs | V ni=be | C msanifu_majengo=architect .
      clauses: 2=in-S
      not: mwanamke anayeishi ghorofani > anayeishi ghorofani mwanamke @relative-after-noun / mwanamke nani anaishi ghorofani @word-for-this-sense(-ye-,nani) / mwanamke inayoishi ghorofani @noun-class-agrees(mwanamke)
    one-who-does.3:
      say: X [ je=QUESTION ] , | S hiki=this | V ndicho=be+EMPHASIS | C kivuko=ferry | V2 kinachoenda=go+RELATIVE@relative-with(-cho-) | P2 kisiwani=island+to ?
      clauses: 2=in-C
      also:
        - X , C V2 P2 V S
        - je, kivuko hiki ndicho kinachoenda kisiwani?
        - je, hiki kivuko ndicho kinachoenda kisiwani?
      not: kinachoenda > anayeenda / linaloenda / kinayoenda @noun-class-agrees(kivuko)
    one-who-does.4:
      say: V tunahitaji=need+we | O watu_wa_kujitolea=volunteer+PLURAL | V2 wanaozungumza=speak+RELATIVE@relative-with(-o-) | O2 lugha=language mbili=two | M2 kwa_ufasaha=fluently .
      clauses: 2=in-O
      also: V O V2 M2 O2
    one-who-does.5:
      say: S majirani=neighbor+PLURAL zangu=my | V wana=have | O mtoto_wa_mbwa=puppy | V2 anayebweka=bark+RELATIVE@relative-with(-ye-) | T2 usiku=night kucha=all:kucha .
      clauses: 2=in-O
    thing-acted-on.1:
      say: S pai=pie | V2 aliyoioka=bake+RELATIVE@word-agrees-with(-yo-,pai) | S2 Tom=tom | V ni=be | C tamu=delicious .
      clauses: 2=in-S
      not: aliyoioka > aliyeioka / alichokioka / alilolioka @noun-class-agrees(pai)
    thing-acted-on.2:
      say: V siwezi=can+not+i | Vb kufungua=open | O hati=document | V2 uliyoituma=send+you+RELATIVE@word-agrees-with(-yo-,hati) .
      clauses: 2=in-O
      also: O V2 V Vb
      not: uliyoituma > uliyeituma / ulichokituma @noun-class-agrees(hati) / kwamba ulituma @word-for-this-sense(-yo-,kwamba)
    thing-acted-on.3:
      say: S Sara=sara | V amevaa=wear | O mkufu=necklace | V2 aliopewa=give+she+PASSIVE+RELATIVE@word-agrees-with(-o-,mkufu) | E2 na=by:na Omar=omar .
      clauses: 2=in-O
    thing-acted-on.4:
      say: S mhasibu=accountant | V2 tuliyemwajiri=hire+we+RELATIVE@word-agrees-with(-ye-,mhasibu) | V ni=be | C wa_kuaminika=reliable sana=very .
      clauses: 2=in-S
      not: tuliyemwajiri > tuliyoiajiri / tuliowaajiri @noun-class-agrees(mhasibu) / nani tulimwajiri @word-for-this-sense(-ye-,nani)
    thing-acted-on.5:
      say: S zawadi_za_ukumbusho=souvenir+PLURAL | V2 ulizozinunua=buy+you+RELATIVE@word-agrees-with(-zo-,zawadi) | V ziko=be | P wapi=where ?
      clauses: 2=in-S
      also: V P S V2
    story.1:
      say: S Mia=mia | V hazioni=see+not>find+not | O glavu=glove | V2 alizozifuma=knit+she+RELATIVE | T2 majira_ya_baridi=winter yaliyopita=last-previous .
      clauses: 2=in-O
    story.2:
      say: V anamwuliza=ask+she | O Bwana_Silva=mr-silva , jirani=neighbor | V2 anayeona=see+RELATIVE>notice | O2 kila_kitu=everything .
      clauses: 2=in-O
    story.3:
      say: V ninamfahamu=know-person+i | O mwizi=thief | V2 anayeiba=steal+RELATIVE | O2 vitu=thing+PLURAL laini=soft vyenye_joto=warm .
      clauses: 2=in-O
    story.4:
      say: P katika=in chumba=basement chake=his cha_chini=basement+PART , | S watoto=kitten+PLURAL watatu=three wadogo=tiny wa_paka=kitten+PART | V wamelala=sleep | Pb juu_ya=on glavu=glove hizo=that:hiyo .
    story.5:
      say: S Mia=mia | V anamsamehe=forgive | O mama=mother yao=their | L2 na=and | V2 kumletea=bring+she | O2 skafu=scarf | X2 pia=also .
      clauses: 2=main
  questions:
    - Glavu ziko wapi? | Katika chumba cha chini. | Bustanini. | Chini ya kitanda.
    - Mia anamletea mama paka nini? | Skafu. | Maziwa. | Mto wa kulalia.

arrangements:
  title: Mapatano
  patterns:
    real-condition:
      name: Kusema kitakachotokea kwa sharti
      shape:
        - S aki+V , S ata+V
        - S asipo+V , S ata+V
      notes: condition-with(-ki-) negation-with(-sipo-)
      forms:
        - unapata → ukipata, usipopata
        - inanyesha → ikinyesha, isiponyesha
    exception-or-requirement:
      name: Kutaja hali pekee au sharti pekee
      shape:
        - S V isipokuwa S V+e
        - S V mradi S V+e
      notes: unless-with(isipokuwa) as-long-as-with(mradi) verb-form-after(mradi,SUBJUNCTIVE)
  sentences:
    real-condition.1:
      say: S2 [ mvua=rain ] | V2 ikinyesha=rain-verb+if@condition-with(-ki-) | T2 kesho=tomorrow , | V tutafuta=cancel+we+FUTURE | O mandari=picnic .
      also:
        - ((T2 (S2 V2)) , V O / V O (T2 (S2 V2)))
        - (S2 T2 V2 , V O / V O S2 T2 V2 / T2 V O (S2 V2))
      not: ikinyesha > itakinyesha / inakinyesha @form-of-word(kunyesha,ikinyesha) / akinyesha @noun-class-agrees(mvua)
    real-condition.2:
      say: V2 ukijisajili=register+you+if@condition-with(-ki-) | T2 leo=today , | V utapata=get+you+FUTURE | O punguzo=discount .
      also: (V O V2 T2 / T2 V2 , V O)
      not: ukijisajili > utakijisajili / kiujisajili @form-of-word(kujisajili,ukijisajili) / ungalijisajili @condition-with(-ki-)
    real-condition.3:
      say: V nipigie_simu=call+i+IMPERATIVE | T mara_moja=immediately | S2 maumivu=pain | V2 yakizidi=become:kuzidi+more+if>become+bad+if@condition-with(-ki-) .
      also:
        - S2 V2 , V T
        - (V2 S2 , V T / V T V2 S2 / S2 V2 , T V)
    real-condition.4:
      say: S2 Leo=leo | V2 akipata=get+if@condition-with(-ki-) | O2 viza=visa [ yake=his ] , | V atapanda_ndege=fly:kupanda_ndege+he+FUTURE | P kwenda=go>to India=india .
      also: (S2 V P V2 O2 / V2 O2 , S2 V P / V P S2 V2 O2)
      not: akipata > angepata @condition-with(-ki-) / ikipata / wakipata @verb-agrees
    real-condition.5:
      say: X [ je=QUESTION ] , | V ninaweza=can+i | Vb kurudishiwa=refund-verb:kurudishia+PASSIVE>get | O pesa=money>refund | S2 ndara=sandal | V2 zisiponitosha=fit+if+not@negation-with(-sipo-) ?
      also:
        - X , S2 V2 , V Vb O
        - S2 V2 , X , V Vb O
    exception-or-requirement.1:
      say: V sitakupigia_simu=call+not+i+you | L2 isipokuwa=unless@unless-with(isipokuwa) | V2 iwe=be+it+SUBJUNCTIVE | C2 dharura=urgent:dharura .
      also:
        - L2 V2 C2 , V
        - sitakupigia simu isipokuwa iwe ya dharura.
        - isipokuwa iwe ya dharura, sitakupigia simu.
      not: isipokuwa iwe > iwe isipokuwa @linker-first / isipokuwa kuwa @verb-form-after(isipokuwa,SUBJUNCTIVE) / isipokuwa ya iwe @word-not-needed(ya)
    exception-or-requirement.2:
      say: V unaweza=can+you>may-allowed+you | Vb kuazima=borrow | O gari=van langu=my la_mizigo=van+PART | L2 mradi=as-long-as@as-long-as-with(mradi) | V2 uendeshe=drive+you+SUBJUNCTIVE | M2 kwa_uangalifu=carefully .
      also:
        - L2 V2 M2 , V Vb O
        - unaweza kuazima gari la mizigo langu mradi uendeshe kwa uangalifu.
      not: uendeshe > endesha / uendesha / unaendeshe @verb-form-after(mradi,SUBJUNCTIVE)
    exception-or-requirement.3:
      say: V hatutapata=get+not+we | O meza=table | L2 isipokuwa=unless@unless-with(isipokuwa) | V2 tuweke=put+we+SUBJUNCTIVE>have+we | O2 nafasi=reservation | T2 [ mapema=early ] .
      also: L2 V2 O2 T2 , V O
    exception-or-requirement.4:
      say: S hosteli=hostel yoyote=any | V ni=be | C sawa=fine-acceptable | L2 mradi=as-long-as@as-long-as-with(mradi) | V2 iwe=be+it+SUBJUNCTIVE | C2 safi=clean .
      also: (L2 V2 C2 , S V C / S , L2 V2 C2 , V C)
      not: iwe > kuwa @verb-form-after(mradi,SUBJUNCTIVE) / liwe / kiwe @noun-class-agrees(hosteli)
    exception-or-requirement.5:
      say: S okestra=orchestra | V itatumbuiza=play-music:kutumbuiza+FUTURE | P nje=outdoors | L2 isipokuwa=unless@unless-with(isipokuwa) | V2 kuwe_na=exist+SUBJUNCTIVE | S2@existing-thing-after-verb dhoruba=storm .
      also:
        - L2 V2 S2 , S V P
        - S , L2 V2 S2 , V P
    story.1:
      say: V2 ukimtunza_mtoto=babysit+you+if | T2 Jumamosi=saturday , | V nitakupikia=cook+i+you | O chakula_cha_jioni=dinner .
    story.2:
      say: S Nina=nina | V anasita=hesitate | L2 kwa_sababu=because | T2 bado=still | V2 anakumbuka=remember+she | O2 supu=soup yake=his mbaya_sana=horrible ya=of kabichi=cabbage .
    story.3:
      say: S mimi=i na=and Sara=sara | V tutakosa=miss-event+FUTURE | O tamasha=concert la=of jazi=jazz | V2 usipotusaidia=help+you+unless .
    story.4:
      say: V nitakuja=come+i+FUTURE | L2 mradi=as-long-as | V2 uahidi=promise+you | V3 kutopika=cook+not+INFINITIVE !
      clauses: 3=O2
    story.5:
      say: T Jumamosi=saturday | S Omar=omar | V anaagiza=order | O piza=pizza , | L2 na=and | S2 binti=daughter yake=his | V2 anamshukuru=thank | O2 Nina=nina | M2 kwa_dhati=warmly .
      clauses: 2=main
  questions:
    - Omar na Sara wanataka kwenda wapi? | Kwenye tamasha. | Kwenye harusi. | Mgahawani.
    - Omar lazima aahidi nini? | Kwamba hatapika. | Kwamba hatachelewa. | Kwamba hataimba.

what-happened:
  title: Kilichotokea
  patterns:
    background-and-event:
      name: Kilichokuwa kikiendelea jambo lilipotokea
      shape: S alikuwa aki+Vb O , S alipo+V
      notes: background-and-event(alikuwa_aki-,alipo-) when-with(-po-)
      forms:
        - ninacheza → nilikuwa nikicheza
        - tunavuka → tulikuwa tukivuka
    before-after-doing:
      name: Tendo moja kabla au baada ya jingine
      shape:
        - S V kabla ya ku+V O
        - baada ya ku+V O , S V
      notes: before-with(kabla_ya) after-with(baada_ya) verb-form-after(ya,INFINITIVE)
  sentences:
    background-and-event.1:
      say: V nilikuwa=be+i+PAST | Vb nikipiga_pasi=iron-verb+PROGRESSIVE@progressive-with(-ki-) | O shati=shirt | L2 [ wakati=when-link ] | S2 simu=phone | V2 ilipolia=ring-verb+when-link .
      also:
        - L2 S2 V2 , V Vb O
        - (V Vb O L2 V2 S2 / L2 V2 S2 , V Vb O)
      not: nikipiga_pasi > kupiga_pasi / nipige_pasi @progressive-with(-ki-) / akipiga_pasi @verb-agrees
    background-and-event.2:
      say: S Nina=nina | V aliumia=hurt-injure:kuumia+PAST | O kifundo_cha_mkono=wrist | L2 [ wakati=while ] | V2 alipokuwa=be+she+when-link | V2b akicheza=play+PROGRESSIVE@progressive-with(-ki-) | O2 tenisi=tennis .
      also:
        - (S L2) V2 V2b O2 , V O
        - L2 V2 V2b O2 , S V O
        - S V O L2 V2b O2 ~V2
        - ((S L2) V2b O2 , V O / L2 V2b O2 , S V O) ~V2
      not: akicheza > kucheza / acheze @progressive-with(-ki-) / nikicheza @verb-agrees
    background-and-event.3:
      say: V tulikuwa=be+we+PAST | Vb tukivuka=cross+PROGRESSIVE@progressive-with(-ki-) | O daraja=bridge | L2 [ wakati=when-link ] | S2 injini=engine | V2 ilipozimika=stop:kuzimika+when-link .
      also:
        - L2 S2 V2 , V Vb O
        - (V Vb O L2 V2 S2 / L2 V2 S2 , V Vb O)
      not: tulikuwa tukivuka > tulikuwa kuvuka @progressive-with(-ki-) / tukivuka tulikuwa @second-verb-follows / tutakuwa tukivuka @tense-matches-time
    background-and-event.4:
      say: L2 wakati=while | S2 kila_mtu=everyone | V2 alipokuwa=be+when-link@when-with(-po-) | V2b amelala=sleep , | S mwizi=burglar | V aliingia=enter+PAST | P ndani_ya=into nyumba=house .
      also:
        - S V P L2 S2 V2 V2b
        - (S2 V2 V2b , S V P / S V P S2 V2 V2b) ~L2
        - (L2 S2 V2b , S V P / S V P L2 S2 V2b) ~V2
        - S , L2 S2 V2 V2b , V P
    background-and-event.5:
      say: V ulikuwa=be+you+PAST | Vb ukifanya=do+PROGRESSIVE@progressive-with(-ki-) | O nini=what | V2 uliposikia=hear+you+when-link | O2 mlipuko=explosion ?
      also: V2 O2 , V Vb O
    before-after-doing.1:
      say: V nawa=wash:kunawa+IMPERATIVE | O mikono=hand+PLURAL [ yako=your ] | L2 kabla=before@before-with(kabla_ya) ya=before+PART | V2 kugusa=touch | O2 jeraha=wound .
      also: L2 V2 O2 , V O
      not: ya kugusa > ya unagusa / ya gusa @verb-form-after(kabla_ya,INFINITIVE) / na kugusa @fixed-pair(kabla,ya)
    before-after-doing.2:
      say: L2 baada=after@after-with(baada_ya) ya=after+PART | V2 kutoa_vitu=unpack | P2 kwenye=in:kwenye sanduku=suitcase [ lake=her ] , | S Mia=mia | V alilala=sleep+PAST>take+nap | T@duration-after-verb kidogo=a-little>short .
      also:
        - S (V T L2 V2 P2 / , L2 V2 P2 , V T)
        - L2 S V2 P2 , V T
      not: ya kutoa_vitu > ya alitoa_vitu @verb-form-after(baada_ya,INFINITIVE) / kutoa_vitu @word-needed(ya) / wa kutoa_vitu @fixed-pair(baada,ya)
    before-after-doing.3:
      say: T kila_mara=always:kila_mara | S mimi=i | V huangalia=check+HABITUAL | O utabiri=forecast [ wa_hali_ya_hewa=meteorological ] | L2 kabla=before@before-with(kabla_ya) ya=before+PART | V2 [ kwenda=go ] | V2b kuvua_samaki=fish-verb .
      also:
        - (S (T V-O) L2 V2 V2b / L2 V2 V2b , (T S V O / S (T V-O)) / T L2 V2 V2b , S V O)
        - S (T L2-V2-V2b) V O
    before-after-doing.4:
      say: L2 baada=after@after-with(baada_ya) ya=after+PART | S2 siagi=butter | V2 kuyeyuka=melt , | V ongeza=add+IMPERATIVE | O viungo=ingredient+PLURAL vingine=other .
      also: V O L2 S2 V2
      not: kuyeyuka > inayeyuka / itayeyuka / yeyuka @verb-form-after(baada_ya,INFINITIVE)
    before-after-doing.5:
      say: V waliujadili=discuss+they+PAST | O mkataba=agreement | L2 kabla=before@before-with(kabla_ya) ya=before+PART | V2 kuusaini=sign+it .
      also: (L2 V2 , V O / L2 V2 O , V)
    story.1:
      say: S Leo=leo | V alikuwa=be+PAST | Vb akisubiri=wait | P uwanja_wa_ndege=airport | M pamoja_na=with:pamoja_na Mia=mia | V2 alipogundua=notice+he+when-link | O2 tatizo=problem .
    story.2:
      say: L2 kabla_ya=before | V2 kuondoka=leave | P2 nyumbani=home , | V niliweka=put+i | O pasipoti=passport yangu=my | P mahali=place salama=safe , | L3 lakini=but | V3 ni=be | P3 wapi=where ?
      clauses: 3=main
    story.3:
      say: L2 baada_ya=after | V2 kupekua=search-through | O2 mizigo=luggage yote=all ya=of Leo=leo>his , | S Mia=mia | V alishusha_pumzi=sigh , | V3 akaketi=sit-down+and .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V alikuwa=be+PAST | Vb akiita=call:kuita | O teksi=taxi | L2 wakati=when-link | S2 Mia=mia>she | V2 alipocheka=laugh>giggle | M2 ghafla=suddenly .
    story.5:
      say: V umeshika=hold+you | O nini=what | P katika=in mkono=hand wako=your mwingine=other ?
  questions:
    - Pasipoti ilikuwa wapi? | Mkononi mwa Leo. | Katika mizigo ya Leo. | Nyumbani kwa Leo.
    - Leo alikuwa akifanya nini Mia alipocheka? | Alikuwa akiita teksi. | Alikuwa akinunua tiketi. | Alikuwa akifungua sanduku.

goals:
  title: Malengo
  patterns:
    own-purpose:
      name: Kueleza kusudi la tendo
      shape:
        - S V O ili ku+V
        - S V O ili V+e
      notes: purpose-with(ili) clause-after-main
    purpose-for-others:
      name: Kufanya jambo kwa ajili ya mwingine
      shape: S V O ili S V+e
      notes: purpose-for-other-with(ili) verb-form-after(ili,SUBJUNCTIVE)
      forms:
        - analala → ili alale, ili asilale
        - unaanguka → ili usianguke
  sentences:
    own-purpose.1:
      say: S Tom=tom | V anaweka_akiba=save-money+money | L2 ili=so-that@purpose-with(ili) | V2 afungue=open+SUBJUNCTIVE | O2 mgahawa=restaurant .
      also:
        - L2 V2 O2 , S V
        - S V V2 O2 ~L2
        - (S , L2 V2 O2 , V / L2 S V2 O2 , V)
      not: afungue > anafungua / atafungua / fungua @verb-form-after(ili,SUBJUNCTIVE)
    own-purpose.2:
      say: V ninafanya=do+i | O yoga=yoga | L2 [ ili=so-that@purpose-with(ili) ] | V2 kupunguza=reduce | O2 msongo_wa_mawazo=stress .
      also: L2 V2 O2 , V O
      not: ili kupunguza > ili ninapunguza / ili punguza @verb-form-after(ili,INFINITIVE) / kwamba kupunguza @purpose-with(ili)
    own-purpose.3:
      say: S Nina=nina | V anasoma=study | M kwa_bidii=hard-adv | L2 ili=so-that@purpose-with(ili) | V2 apate=get+SUBJUNCTIVE | O2 ufadhili_wa_masomo=scholarship .
      also:
        - L2 V2 O2 , S V M
        - S V M V2 O2 ~L2
        - (S , L2 V2 O2 , V M / L2 S V2 O2 , V M)
      not: apate > anapata / atapata / pata @verb-form-after(ili,SUBJUNCTIVE)
    own-purpose.4:
      say: V tulipanda=climb+we+PAST | O kilima=hill | L2 [ ili=so-that@purpose-with(ili) ] | V2 kutazama=watch | O2 mawio=sunrise .
      also: L2 V2 O2 , V O
    own-purpose.5:
      say: V bonyeza=press+IMPERATIVE | O kitufe=button cha_kijani=green | L2 [ ili=so-that@purpose-with(ili) ] | V2 kuthibitisha=confirm | O2 malipo=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V zungumza=speak+IMPERATIVE | M polepole=slowly | L2 ili=so-that@purpose-for-other-with(ili) | V2 niweze=can+i+SUBJUNCTIVE | V2b kutafsiri=translate | O2 kila_kitu=everything .
      also:
        - L2 V2 V2b O2 , V M
        - V M V2 V2b O2 ~L2
      not: niweze > ninaweza / nitaweza / niweza @verb-form-after(ili,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S Omar=omar | V alifunga=close+PAST | O mapazia=curtain+PLURAL | L2 ili=so-that@purpose-for-other-with(ili) | S2 Sara=sara | V2 aweze=can+SUBJUNCTIVE | V2b kulala=sleep .
      also:
        - L2 S2 V2 V2b , S V O
        - S V O S2 V2 V2b ~L2
      not: aweze > aliweza / anaweza / angeweza @verb-form-after(ili,SUBJUNCTIVE)
    purpose-for-others.3:
      say: V nitashika=hold+i+FUTURE | O ngazi=ladder | L2 ili=so-that@purpose-for-other-with(ili) | V2 usianguke=fall+you+not+SUBJUNCTIVE .
      also:
        - L2 V2 , V O
        - V O V2 ~L2
      not: usianguke > huanguki / hutaanguka / usianguka @verb-form-after(ili,SUBJUNCTIVE)
    purpose-for-others.4:
      say: V tunanong'ona=whisper+we | L2 ili=so-that@purpose-for-other-with(ili) | S2 watoto=child+PLURAL | V2 wasitusikie=hear+not+we+SUBJUNCTIVE .
      also:
        - L2 S2 V2 , V
        - V S2 V2 ~L2
    purpose-for-others.5:
      say: V alichora=draw+she+PAST | O mchoro=diagram | L2 ili=so-that@purpose-for-other-with(ili) | S2 kila_mtu=everyone | V2 aelewe=understand+SUBJUNCTIVE .
      also:
        - L2 S2 V2 , V O
        - V O S2 V2 ~L2
    story.1:
      say: S Tom=tom | V anauza=sell | O gari=van lake=his la_mizigo=van+PART | L2 ili=so-that | V2 anunue=buy | O2 vifaa=equipment vya=of>for mgahawa=restaurant wake=his mpya=new .
    story.2:
      say: T jioni=evening ya_kwanza=first , | V hakuna=exist+none | S@existing-thing-after-verb umeme=electricity | P mtaani=neighborhood+in .
    story.3:
      say: S Bwana_Silva=mr-silva | V analeta=bring | O mishumaa=candle+PLURAL | L2 ili=so-that | S2 Tom=tom | V2 aweze=can | V2b kupika=cook .
    story.4:
      say: T punde=soon , | S dirisha=window pekee=only-adj lenye_mwanga=bright mtaani=street+on | V linavutia=attract | O umati=crowd wa=of watu=people wadadisi=curious .
    story.5:
      say: T jioni=evening inayofuata=next:-nayofuata , | S Tom=tom | V anazima=turn-off | O taa=light-lamp | M mwenyewe=self .
  questions:
    - Tom anauza nini? | Gari lake la mizigo. | Jiko lake. | Fleti yake.
    - Ni nini kinachowaleta watu mgahawani? | Mwanga wa dirishani. | Harufu ya chakula. | Bei nafuu.

passing-it-on:
  title: Kufikisha habari
  patterns:
    reporting-statements:
      name: Kuripoti aliyosema mtu
      shape: S V kwamba S V
      notes: that-clause-with(kwamba) reported-tense-stays
      forms:
        - kusema → alisema kwamba
        - kuambia → aliniambia kwamba
    question-inside:
      name: Swali ndani ya sentensi
      shape:
        - S V kama S V
        - S V S V wapi
      notes: indirect-question-with(kama) content-after-verb
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V alisema=say+PAST | L2 [ kwamba=that-clause ] | V2 amechoka=tired+she>exhausted+she@reported-tense-stays | M2 kabisa=completely>exhausted .
      clauses: 2=O
      not: alisema kwamba > aliambia kwamba @word-for-this-sense(kusema,kuambia) / alisema ambaye / alisema ile @that-clause-with(kwamba)
    reporting-statements.2:
      say: S mwenye_nyumba=landlord | V aliniambia=tell+i+PAST | L2 [ kwamba=that-clause ] | S2 kodi=rent-noun | V2 inajumuisha=include@reported-tense-stays | O2 umeme=electricity .
      clauses: 2=O
      also: mwenye nyumba aliniambia mimi kwamba kodi inajumuisha umeme.
      not: aliniambia > alisema mimi @word-for-this-sense(kuambia,kusema) / aliambia mimi / aliambia kwangu @object-marker(-ni-)
    reporting-statements.3:
      say: S Nina=nina | V anasema=say | L2 [ kwamba=that-clause@that-clause-with(kwamba) ] | V2 ana=have+she>be+she | O2 mzio=allergic wa=of>to karanga=peanut .
      clauses: 2=O
    reporting-statements.4:
      say: V uliniambia=tell+you+i+PAST | L2 [ kwamba=that-clause ] | S2 mchuzi=sauce | V2 hauna=have+not>be+not@reported-tense-stays | O2 pilipili=spicy !
      clauses: 2=O
    reporting-statements.5:
      say: S shirika_la_ndege=airline | V lilitangaza=announce+PAST | L2 [ kwamba=that-clause ] | S2 ndege=plane>flight | V2 itachelewa=late+FUTURE@reported-tense-stays .
      clauses: 2=O
      not: kwamba ndege itachelewa > ambayo ndege itachelewa / ili ndege itachelewa @that-clause-with(kwamba) / kwamba ndege kuchelewa @reported-tense-stays
    question-inside.1:
      say: X [ je=QUESTION ] , | V unajua=know+you | S2 duka_la_dawa=pharmacy la_karibu=near-adj [ zaidi=most:zaidi ] | V2 liko=be | P2 wapi=where@indirect-question-with(wapi) ?
      clauses: 2=O
      also:
        - X , (V V2 P2 S2 / S2 V V2 P2)
        - (S2 , X , V V2 P2 / X , S2 V2 P2 , V)
      not: liko wapi > liko ambapo @word-for-this-sense(wapi,ambapo) / yuko wapi / kiko wapi @noun-class-agrees(duka)
    question-inside.2:
      say: S Mia=mia | V aliuliza=ask+PAST | L2 kama=whether@indirect-question-with(kama) | S2 usafirishaji=delivery | V2 ni=be | C2 bure=free-of-charge:bure .
      clauses: 2=O
      not: aliuliza kama > aliomba kama @word-for-this-sense(kuuliza,kuomba) / aliuliza ili / aliuliza gani @indirect-question-with(kama)
    question-inside.3:
      say: V sikumbuki=remember+not+i | S2 bima=insurance | V2 inagharimu=cost | M2 kiasi=amount>how-much gani=which>how-much@indirect-question-with(kiasi_gani) .
      clauses: 2=O
      also:
        - (V M2 S2 V2 / S2 V V2 M2)
        - (S2 V2 M2 , V / V V2 M2 S2)
    question-inside.4:
      say: S profesa=professor | V alieleza=explain+PAST | M2@opener-first(kwa_nini) kwa_nini=why@indirect-question-with(kwa_nini) | S2 jaribio=experiment | V2 lilishindwa=fail+PAST .
      clauses: 2=O
      also: S V S2 (V2 M2)
    question-inside.5:
      say: X [ je=QUESTION ] , | V unaweza=can+you | Vb kuangalia=check | L2 kama=whether@indirect-question-with(kama) | S2 kifurushi=package changu=my | V2 kimefika=arrive+PERFECT ?
      clauses: 2=O
      also: X , V Vb S2 L2 V2
      not: kama > ili / gani / ambacho @indirect-question-with(kama)
    story.1:
      say: S Leo=leo | V anamwambia=tell | R Tom=tom | L2 kwamba=that-clause | S2 mhakiki=critic maarufu=famous wa=of vyakula=food | V2 anakuja=come | T2 usiku_huu=tonight:usiku_huu .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V hajui=know+not | S2 mhakiki=critic | V2 ni=be | C2 nani=who , | L3 kwa_hiyo=so | S3 kila=every mgeni=guest | V3 anapata=get | O3 kitindamlo=dessert cha_bure=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T saa_sita_usiku=midnight , | S Leo=leo | V anapiga_simu=call | L2 na=and | V2 kuuliza=ask | L3 kama=whether | S3 jioni=evening | V3 ilienda=go | M3 vizuri=well .
      clauses: 2=main 3=O2
    story.4:
      say: S kila_mtu=everyone | V alifurahi=delighted , | L2 lakini=but | S2 mhakiki=critic | V2 alikuwa=be+PAST | C2 mgeni=guest yupi=which:-pi ?
      clauses: 2=main
    story.5:
      say: X samahani=sorry , | V nilichanganya=confuse-mix-up+i | O tarehe=date ; | S2 mhakiki=critic | V2 anakuja=come | T2 kesho=tomorrow .
      clauses: 2=main
  questions:
    - Tom anampa kila mgeni nini? | Kitindamlo. | Kahawa. | Punguzo.
    - Kwa nini Leo anaomba msamaha? | Alikosea siku. | Alisahau kulipa. | Alimwamsha Tom.

at-work:
  title: Kazini
  patterns:
    asking-someone-to:
      name: Kumwomba au kumwagiza mtu afanye jambo
      shape: S V R V+e O
      notes: demand-takes-form(SUBJUNCTIVE) negation-with(-si-)
      forms:
        - kuandaa → alimwomba aandae
        - kusasisha → aliniambia nisasishe
        - kukatiza → aliwaambia wasikatize
    how-long-since:
      name: Kusema kwa muda gani na tangu lini
      shape:
        - S ame+V kwa T
        - S amekuwa aki+Vb tangu T
      notes: duration-with(kwa) since-with(tangu)
  sentences:
    asking-someone-to.1:
      say: S Bi._Novak=ms-novak | V alimwomba=ask-request+PAST | R Mia=mia | V2@content-after-verb aandae=prepare+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 wasilisho=presentation .
      clauses: 2=O
      not: aandae > anaandaa / aliandaa / andaa @demand-takes-form(SUBJUNCTIVE)
    asking-someone-to.2:
      say: S bosi=boss wangu=my | V aliniambia=tell-instruct+i+PAST | V2@content-after-verb nisasishe=update+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 tovuti=website .
      clauses: 2=O
    asking-someone-to.3:
      say: X [ je=QUESTION ] , | V unataka=want+you | V2@content-after-verb nihudhurie=attend+i+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 mkutano=meeting ?
      clauses: 2=O
      not: nihudhurie > ninahudhuria / nitahudhuria / nihudhuria @demand-takes-form(SUBJUNCTIVE)
    asking-someone-to.4:
      say: S Omar=omar | V aliwaambia=tell-instruct+PAST | R wanafunzi=student+PLURAL wake=his | V2@content-after-verb wasimkatize=interrupt+not+he+SUBJUNCTIVE@negation-with(-si-) .
      clauses: 2=O
      not: wasimkatize > si kumkatiza / hawamkatize @negation-with(-si-) / wasimkatiza @demand-takes-form(SUBJUNCTIVE)
    asking-someone-to.5:
      say: X [ tafadhali=please ] | V waombe=ask-request+they+IMPERATIVE | V2@content-after-verb walete=bring+SUBJUNCTIVE>deliver@demand-takes-form(SUBJUNCTIVE) | O2 bidhaa=goods | T2 Jumatatu=monday .
      clauses: 2=O
      also:
        - (V V2 O2 T2 , X / X V T2 V2 O2)
        - (X V V2 T2 O2 / V , X , V2 O2 T2)
    how-long-since.1:
      say: S Sara=sara | V amefanya_kazi=work+PERFECT | P [ katika=in>at ] kliniki=clinic hii=this | T [ kwa=for-duration@duration-with(kwa) ] miaka=year+PLURAL sita=six .
      also:
        - (T , S V P / S V T P)
        - Sara amefanya kazi katika hii kliniki kwa miaka sita.
        - (S , T , V P / P , S V T)
        - Sara amefanya kazi kwa miaka sita katika hii kliniki.
        - kwa miaka sita, Sara amefanya kazi katika hii kliniki.
      not: kwa miaka sita > kwa_ajili_ya miaka sita @duration-with(kwa) / kwa sita miaka @word-after-noun(sita) / kwa mwaka sita @plural-form
    how-long-since.2:
      say: V umekuwa=be+you+PERFECT | C mwandishi_wa_habari=journalist | T [ kwa=for-duration@duration-with(kwa) ] muda=time>how-long gani=which>how-long ?
      also: T V C
    how-long-since.3:
      say: V tumekuwa=be+we+PERFECT | Vb tukisubiri=wait+PROGRESSIVE | O uamuzi=decision wako=your | T tangu=since@since-with(tangu) Jumanne=tuesday .
      also:
        - T V Vb O
        - (O V Vb T / V Vb T O)
      not: tangu Jumanne > Jumanne tangu @word-before-noun(tangu) / tangu ya Jumanne @word-not-needed(ya) / tangu kwenye Jumanne @word-not-needed(kwenye)
    how-long-since.4:
      say: V amekuwa=be+he+PERFECT | C bila=without>unemployed kazi=job>unemployed | L2 tangu=since@since-with(tangu) | S2 kiwanda=factory | V2 kilipofungwa=close+PASSIVE .
      also: (L2 (S2 V2) , V C / V C L2 V2 S2)
    how-long-since.5:
      say: V nimekuwa=be+i+PERFECT | Vb nikichambua=analyze+PROGRESSIVE | O matokeo=result haya=this | T kwa=for-duration@duration-with(kwa) [ muda=time wa=of ] saa=hour tatu=three .
      also:
        - T V Vb O
        - nimekuwa nikichambua haya matokeo kwa muda wa saa tatu.
        - O V Vb T
        - kwa muda wa saa tatu nimekuwa nikichambua haya matokeo.
      not: nikichambua > kuchambua / nichambue @progressive-with(-ki-) / akichambua @verb-agrees
    story.1:
      say: S Bi._Novak=ms-novak | V anamwomba=ask-request | R Mia=mia | V2 abuni=design-verb+SUBJUNCTIVE | O2 nembo=logo ya=of>for duka_la_mikate=bakery .
      clauses: 2=O
    story.2:
      say: V nimekuwa=be+i | Vb nikichora=draw | T tangu=since Jumatatu=monday , | L2 na=and | S2 kila=every wazo=idea | V2 ni=be | C2 bure=useless !
      clauses: 2=main
    story.3:
      say: S Bi._Novak=ms-novak | V anakataa=reject | O michoro=drawing+PLURAL kumi=ten , | L2 lakini=but | V2 analikodolea_macho=stare | O2 duara=circle la_kawaida=plain la_kahawia=brown .
      clauses: 2=main
    story.4:
      say: V ninataka=want+i | V2 umtumie=send+you+SUBJUNCTIVE | R2 mwokaji=baker | O2 biskuti=cookie hii=this nzuri_ajabu=magnificent .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V anaitikia_kwa_kichwa=nod , | L2 na=and | M2 kisirisiri=secretly | V2 anakishukuru=thank | O2 kikombe=cup cha=of kahawa=coffee | V3 kilichoacha=leave-behind+RELATIVE | O3 alama=mark hiyo=that:hiyo .
      clauses: 2=main 3=in-O2
  questions:
    - Nani anahitaji nembo? | Mwokaji. | Daktari. | Kinyozi.
    - Duara la kahawia lilitokana na nini? | Kikombe cha kahawa. | Kalamu iliyovunjika. | Biskuti ya chokoleti.

then-and-now:
  title: Zamani na sasa
  patterns:
    past-habits:
      name: Kuzungumzia mazoea ya zamani
      shape: S alikuwa aki+Vb O
      notes: past-habit-with(alikuwa_aki-) verb-agrees
      forms:
        - mimi hupiga → nilikuwa nikipiga
        - sisi huogelea → tulikuwa tukiogelea
        - hawafungi → walikuwa hawafungi
    start-stop-become:
      name: Kuanza, kuacha na kuwa
      shape:
        - S V ku+Vb O
        - S V kuwa C
      notes: start-stop-with(kuanza) start-stop-with(kuacha) become-with(kuwa)
  sentences:
    past-habits.1:
      say: T [ zamani=formerly ] | V nilikuwa=be+i+PAST | Vb nikipiga=play-music+HABITUAL@past-habit-with(nilikuwa_nikipiga) | O filimbi=flute | Tb kila=every siku=day .
      also:
        - (T Tb V Vb O / V Vb O (T Tb))
        - Tb V Vb O T
      not: nikipiga > kupiga / nipige @past-habit-with(nilikuwa_nikipiga) / akipiga @verb-agrees
    past-habits.2:
      say: S Bwana_Silva=mr-silva | V alikuwa=be+PAST | Vb akibuni=design-verb+HABITUAL@past-habit-with(alikuwa_akibuni) | O injini=engine za=of>for meli=ship .
      not: alikuwa akibuni > alitumia kubuni / alikuwa kubuni @past-habit-with(alikuwa_akibuni) / akibuni alikuwa @second-verb-follows
    past-habits.3:
      say: T [ zamani=formerly ] | V tulikuwa=be+we+PAST | Vb tukiogelea=swim+HABITUAL@past-habit-with(tulikuwa_tukiogelea) | P karibu_na=near maporomoko_ya_maji=waterfall .
      also:
        - V Vb P T
        - (T P V Vb / V Vb T P)
      not: tukiogelea > kuogelea / tuogelee @past-habit-with(tulikuwa_tukiogelea) / wakiogelea @verb-agrees
    past-habits.4:
      say: X [ je=QUESTION ] , | T [ zamani=formerly ] | V ulikuwa=be+you+PAST | Vb ukikusanya=collect+HABITUAL@past-habit-with(ulikuwa_ukikusanya) | O postikadi=postcard ?
      also: X , V Vb O T
    past-habits.5:
      say: S wazazi=parent+PLURAL wangu=my | V walikuwa=be+PAST | Vb hawafungi=lock+not@past-habit-with(walikuwa_hawafungi) | O mlango=door [ wao=their ] .
    start-stop-become.1:
      say: S Mia=mia | V ameanza=start+PERFECT@start-stop-with(kuanza) | Vb kwenda=go | P [ kwenye=to:kwenye ] ukumbi_wa_mazoezi=gym .
      not: kwenda > nenda / aende / huenda @verb-form-after(kuanza,INFINITIVE)
    start-stop-become.2:
      say: X [ je=QUESTION ] , | S binti=daughter yenu=your:-enu | V ameacha=stop-doing+PERFECT@start-stop-with(kuacha) | Vb kukohoa=cough | T usiku=night ?
      also: X , (S T) V Vb
      not: ameacha kukohoa > amesimama kukohoa @word-for-this-sense(kuacha,kusimama) / ameacha anakohoa / ameacha kohoa @verb-form-after(kuacha,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V anataka=want | Vb kuwa=become@become-with(kuwa) | C mtafiti=researcher | T baada_ya=after kuhitimu=graduation .
      also: (T , S / S , T ,) V Vb C
      not: kuwa > ni / anakuwa @verb-form-after(kutaka,INFINITIVE) / kuja @become-with(kuwa)
    start-stop-become.4:
      say: V niliacha=stop-doing+i+PAST@start-stop-with(kuacha) | Vb kunyoa=shave | L2 kwa_sababu=because | V2 nilitaka=want+i+PAST | V2b [ kufuga=keep:kufuga ] | O2 ndevu=beard .
      also: L2 V2 V2b O2 , V Vb
    start-stop-become.5:
      say: S hali_ya_hewa=climate ya=of>in eneo=region hili=this | V inazidi=more:kuzidi | Vb kuwa=become@become-with(kuwa) | C kavu=dry .
      also: hali ya hewa ya hili eneo inazidi kuwa kavu.
    story.1:
      say: S Bwana_Silva=mr-silva | V alikuwa=be+PAST | Vb akicheza_dansi=dance | M na=with mke=wife wake=his | P kando_ya=next-to chemchemi=fountain .
    story.2:
      say: L2 baada_ya=after | S2 mkewe=wife+his>she | V2 kufariki=die:kufariki , | V aliacha=stop-doing+he | Vb kwenda=go | P huko=there , | V3 akawa=become+and | C3 mpweke=lonely .
      clauses: 3=main
    story.3:
      say: T Jumapili=sunday moja=one , | S Omar=omar | V anampeleka=take-somewhere+he | P huko=there | L2 na=and | V2 kuanza=start | V2b kupiga=play-music | O2 wimbo=song | V3 alioupenda=love+RELATIVE>favorite | S3 mama=mother>her huyo=that:hiyo .
      clauses: 2=main 3=in-O2
    story.4:
      say: S binti=daughter mdogo=small wa=of Omar=omar | V anakamata=grab | O mikono=hand+PLURAL ya=of Bwana_Silva=mr-silva , | L2 nao=and+they | V2 wanacheza_dansi=dance .
      clauses: 2=main
    story.5:
      say: S mke=wife wangu=my pia=also | V alikuwa=be+PAST | Vb akinikanyaga=step-verb | O miguu=foot+PLURAL !
  questions:
    - Bwana Silva na mke wake walikuwa wakicheza dansi wapi? | Kando ya chemchemi. | Darajani. | Katika bustani yao.
    - Nani anacheza dansi na Bwana Silva sasa? | Binti wa Omar. | Mke wa Omar. | Mama wa Omar.

the-news:
  title: Habari
  patterns:
    what-was-done:
      name: Kusema kitu kilitendwa nini
      shape: S V+wa na E
      notes: passive-with(-wa) agent-with(na)
      forms:
        - kukamata → kukamatwa
        - kuharibu → kuharibiwa
        - kugundua → kugunduliwa
    people-in-general:
      name: Kusema wanachofanya watu kwa jumla
      shape:
        - watu hu+V O
        - mtu V O
      notes: people-in-general-with(watu) present-for-habit
  sentences:
    what-was-done.1:
      say: S daraja=bridge la_zamani=old | V liliharibiwa=damage-verb+PASSIVE@passive-with(-wa) | E na=by:na@agent-with(na) dhoruba=storm .
      not: liliharibiwa na > liliharibu na @form-needed(PASSIVE) / liliharibiwa ya @agent-with(na) / kiliharibiwa na @noun-class-agrees(daraja)
    what-was-done.2:
      say: S wanaume=man+PLURAL wawili=two | V walikamatwa=arrest+PASSIVE@passive-with(-wa) | P mpakani=border+at | T jana=yesterday .
      also:
        - ((S T) V P / S V T P / T P S V)
        - (P S V T / P T S V)
      not: walikamatwa > walikuwa kukamata @form-needed(PASSIVE) / alikamatwa @verb-agrees / watakamatwa @tense-matches-time
    what-was-done.3:
      say: S maktaba=library | V itajengwa=build+PASSIVE>rebuild@passive-with(-wa) upya=again:upya>rebuild | T mwaka=year ujao=next .
      also: (S T) V
    what-was-done.4:
      say: S buibui=spider adimu=rare | V amegunduliwa=discover+PASSIVE@passive-with(-liwa) | P pangoni=cave+in .
      also: P (S V)
      not: amegunduliwa > amegunduwa @form-of-word(kugundua,kugunduliwa) / amekuwa kugundua @form-needed(PASSIVE) / kimegunduliwa @verb-agrees
    what-was-done.5:
      say: V hatukuonywa=warn+not+we+PASSIVE@passive-with(-wa) | M kuhusu=about hatari=risk [ hizo=that:hiyo ] .
      also:
        - M , V
        - hatukuonywa kuhusu hizo hatari.
    people-in-general.1:
      say: P [ nchini=country+in ] India=india , | S watu=people@people-in-general-with(watu) | V hupika=cook+HABITUAL | M kwa=with:kwa viungo=spice+PLURAL vingi=many tofauti=different .
      also:
        - S (P V-M)
        - nchini India, watu hupika kwa viungo tofauti vingi.
        - watu nchini India hupika kwa viungo tofauti vingi.
        - watu hupika kwa viungo tofauti vingi nchini India.
      not: hupika > wahupika @word-never-changes(hupika) / anapika @verb-agrees / kupika @form-needed(HABITUAL)
    people-in-general.2:
      say: S watu=people@people-in-general-with(watu) | V hutupa=throw+HABITUAL>waste | O kiasi=amount kikubwa=big>huge [ sana=very>huge ] cha=of chakula=food .
      also: watu hutupa chakula kiasi kikubwa sana.
      not: hutupa > wahutupa @word-never-changes(hutupa) / anatupa @verb-agrees / kutupa @form-needed(HABITUAL)
    people-in-general.3:
      say: S mtu=one-general@people-in-general-with(mtu) | V hapaswi=should+not | Vb kuamini=believe | O kila=every kichwa_cha_habari=headline .
      not: mtu hapaswi > moja hapaswi @word-for-this-sense(mtu,moja) / watu hapaswi / mtu hazipaswi @verb-agrees
    people-in-general.4:
      say: T kwa_kawaida=normally | S watu=people@people-in-general-with(watu) | V husherehekeaje=celebrate+HABITUAL+how | O harusi=wedding | P hapa=here ?
      also: ((T S P) V O / S T V O P / (S P) V O T / S V O (P T))
    people-in-general.5:
      say: P katika=in vijiji=village+PLURAL vya_pwani=coastal , | T kwa_kawaida=generally | S watu=people@people-in-general-with(watu) | V hula=eat+HABITUAL | O samaki=fish zaidi=more .
      also:
        - ((P T S) V O / (T S) V O P)
        - ((P S) V O T / S V O (P T))
        - katika vijiji vya pwani, kwa kawaida watu hula zaidi samaki.
    story.1:
      say: V ni=be | C nadra=rarely:nadra | S2 watu=people | V2 kusoma=read | O2 makala=article nzito=serious za=of Leo=leo kuhusu=about uchumi=economy .
      clauses: 2=S
    story.2:
      say: T siku_moja=one-day , | V anapanda=climb+he | O mti=tree | L2 ili=so-that | V2 kumwokoa=rescue | O2 kasuku=parrot , | L3 kisha=then>and | V3 anashindwa=fail>can+not | V3b kushuka=descend .
      clauses: 3=main
    story.3:
      say: S kasuku=parrot | V anaruka=fly | P kurudi=back nyumbani=home , | L2 lakini=but | S2 Leo=leo | V2 anaokolewa=rescue+PASSIVE | E2 na=by:na wazimamoto=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T asubuhi=morning inayofuata=next:-nayofuata , | S picha=photo yake=his | V inachapishwa=print+PASSIVE | P katika=in kila=every gazeti=newspaper .
    story.5:
      say: T baada_ya=after miaka=year+PLURAL kumi=ten , | Tb hatimaye=finally | V nimekuwa=be+i | C mtu_mashuhuri=celebrity !
  questions:
    - Makala za Leo zinahusu nini? | Uchumi. | Wanyama wa porini. | Watu maarufu.
    - Kasuku anaishia wapi? | Anaruka kurudi nyumbani. | Anakamatwa na wazimamoto. | Anabaki mtini.

guessing:
  title: Kukisia
  patterns:
    what-may-be:
      name: Kusema linaloweza kuwa kweli
      shape: huenda S V
      notes: possibility-with(huenda) word-never-changes(huenda)
      forms:
        - tutafika → huenda tukafika
        - hatutafika → huenda tusifike
    must-or-seems:
      name: Linalopaswa au linaloonekana kuwa kweli
      shape:
        - bila shaka S V
        - S anaonekana kuwa C
      notes: deduction-with(bila_shaka) seeming-with(kuonekana)
  sentences:
    what-may-be.1:
      say: X huenda=may@possibility-with(huenda) | S funguo=key+PLURAL | V ziko=be | P kwenye=in:kwenye begi=backpack lako=your la_mgongoni=backpack+PART .
      also:
        - S X V P
        - huenda funguo ziko kwenye begi la mgongoni lako.
        - funguo huenda ziko kwenye begi la mgongoni lako.
      not: huenda > zihuenda @word-never-changes(huenda) / kwenda / kuweza @possibility-with(huenda)
    what-may-be.2:
      say: X huenda=may@possibility-with(huenda) | V una=have+you | O maambukizi=infection madogo=mild .
      not: huenda una > uhuenda una @word-never-changes(huenda) / unaenda una @possibility-with(huenda) / huenda kuwa_na @verb-agrees
    what-may-be.3:
      say: X huenda=may@possibility-with(huenda) | V@verb-before-new-subject kukawa_na=exist | S@existing-thing-after-verb dhoruba_ya_theluji=snowstorm | T leo_usiku=tonight .
      also: (X T) V S
    what-may-be.4:
      say: V msile=eat+not+IMPERATIVE+PLURAL | O uyoga=mushroom huo=that:hiyo , | L2 [ kwa_sababu=because ] | X2 huenda=may@possibility-with(huenda) | V2 una=have+it>be+they | O2 sumu=poisonous .
      also:
        - L2 X2 V2 O2 , V O
        - msile huo uyoga, kwa sababu huenda una sumu.
        - (O V , L2 X2 V2 O2 / L2 (O X2) V2 O2 , V)
    what-may-be.5:
      say: X huenda=may@possibility-with(huenda) | V tusifike=reach+not+we+SUBJUNCTIVE | P bandarini=harbor | T kabla_ya=before machweo=sunset .
      also:
        - T , X V P
        - X T V P
      not: huenda tusifike > huenda si tufike @negative-in-verb / tuhuenda tusifike @word-never-changes(huenda) / huenda tusifika @form-needed(SUBJUNCTIVE)
    must-or-seems.1:
      say: X bila_shaka=must-deduction@deduction-with(bila_shaka) | V unajivunia=proud+you | M sana=very | O binti=daughter yako=your .
      also: (X V O M / V (M O) , X)
      not: bila_shaka unajivunia > bila_shaka kujivunia @verb-agrees / bila_shaka ujivunie @form-needed(INDICATIVE) / bila_shaka unajivunia ya @verb-takes-direct-object(kujivunia)
    must-or-seems.2:
      say: S Bi._Novak=ms-novak | V anaonekana=seem@seeming-with(kuonekana) | Vb kuridhika=satisfied | M na=with maendeleo=progress yangu=my .
      not: anaonekana > anatazama @word-for-this-sense(kuonekana,kutazama) / wanaonekana / kuonekana @verb-agrees
    must-or-seems.3:
      say: X bila_shaka=must-deduction@deduction-with(bila_shaka) | V@verb-before-new-subject kuna=exist | S@existing-thing-after-verb kosa=mistake | P katika=in hesabu=calculation hizi=this .
      also:
        - (X P) V S
        - bila shaka kuna kosa katika hizi hesabu.
        - V S P , X
        - katika hizi hesabu bila shaka kuna kosa.
        - bila shaka katika hizi hesabu kuna kosa.
    must-or-seems.4:
      say: S bei=price za=of>at hoteli=hotel hii=this | V zinaonekana=seem@seeming-with(kuonekana) | Vb [ kuwa=be ] | C nafuu=reasonable .
      also: bei za hii hoteli zinaonekana kuwa nafuu.
      not: zinaonekana > zinaona @word-for-this-sense(kuonekana,kuona) / wanaonekana / vinaonekana @noun-class-agrees(bei)
    must-or-seems.5:
      say: S bangili=bracelet hii=this | V ni=be | C ya_bei_nafuu=cheap sana=very , | L2 [ kwa_hiyo=so ] | X2 bila_shaka=must-deduction@deduction-with(bila_shaka) | V2 ni=be | C2 bandia=fake .
      clauses: 2=main
      also:
        - S V C , L2 V2 C2 X2
        - hii bangili ni ya bei nafuu sana, kwa hiyo bila shaka ni bandia.
        - hii ni bangili ya bei nafuu sana, kwa hiyo bila shaka ni bandia.
        - hii bangili ni ya bei nafuu sana, kwa hiyo ni bandia bila shaka.
    story.1:
      say: S Sara=sara | V anarudi=return>come | P nyumbani=home | L2 na=and | V2 kukuta=find:kukuta | O2 kitu=object cheusi=black cha_ajabu=strange | P2 mezani=table+on .
      clauses: 2=main
    story.2:
      say: V anafikiri=think+she | L2 kwamba=that-clause | X2 huenda=may | V2 ni=be | C2 jiwe=rock la=of>for somo=lesson la=of Omar=omar kuhusu=about volkano=volcano .
      clauses: 2=O
    story.3:
      say: X bila_shaka=must-deduction | S hili=this | V lina=have>be | O miaka=year+PLURAL milioni=million moja=one !
    story.4:
      say: S Omar=omar | V anaonekana=seem | Vb kuona_aibu=embarrassed , | L2 na=and | M2 kimyakimya=quietly | V2 anaweka=put | O2 mshumaa=candle | P2 juu_yake=on+it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V anambusu=kiss+he , | L2 na=and | M2 kwa_ujasiri=bravely | V2 anakula=eat | O2 kipande=piece cha=of keki=cake yake=her ya=of siku_ya_kuzaliwa=birthday .
      clauses: 2=main
  questions:
    - Sara anafikiri kitu hicho ni nini? | Jiwe. | Kofia. | Mwanasesere.
    - Kitu hicho ni nini hasa? | Keki. | Taa. | Mkate.

obstacles:
  title: Vikwazo
  patterns:
    too-or-enough:
      name: Kuzidi kiasi au kutosha
      shape:
        - S ni C mno
        - S V O -a kutosha
      notes: too-much-with(mno) enough-with(-a_kutosha)
    against-expectation:
      name: Jambo lililo kweli kinyume na matarajio
      shape:
        - ingawa S V , S V
        - S V , ingawa S V
      notes: although-with(ingawa) linker-first
  sentences:
    too-or-enough.1:
      say: S mtaa=street huu=this | V ni=be | C mwembamba=narrow mno=too@too-much-with(mno) | M kwa=for:kwa basi=bus [ kupita=pass ] .
      also:
        - huu mtaa ni mwembamba mno kwa basi kupita.
        - M , S V C
        - huu ni mtaa mwembamba mno kwa basi kupita.
      not: mwembamba mno > mno mwembamba @word-before-word(mwembamba,mno) / nyembamba mno / chembamba mno @noun-class-agrees(mtaa)
    too-or-enough.2:
      say: S kisu=knife | V si=be+not | C kikali=sharp vya_kutosha=enough@enough-with(vya_kutosha) | V2 kukata=cut+INFINITIVE | O2 nanasi=pineapple .
      not: kikali vya_kutosha > vya_kutosha kikali @word-before-word(kikali,vya_kutosha) / mkali vya_kutosha / vikali vya_kutosha @noun-class-agrees(kisu)
    too-or-enough.3:
      say: V sina=have+not+i | O subira=patience ya=LINKER kutosha=suffice>enough@enough-with(ya_kutosha) | V2 kucheza=play+INFINITIVE | O2 sataranji=chess .
      also: sina subira ya kucheza sataranji.
      not: subira ya kutosha > ya kutosha subira @word-after-noun(ya_kutosha) / subira cha kutosha / subira la kutosha @noun-class-agrees(subira)
    too-or-enough.4:
      say: V@verb-before-new-subject kuna=exist | S@existing-thing-after-verb plastiki=plastic nyingi=much mno=too@too-much-with(mno) | P baharini=ocean+in .
      also: P V S
    too-or-enough.5:
      say: X [ je=QUESTION ] , | S mwanao=son+your | V ni=be | C mkubwa=big>old vya_kutosha=enough@enough-with(vya_kutosha) | V2 kusafiri=travel+INFINITIVE | M2 peke_yake=alone ?
    against-expectation.1:
      say: L2 ingawa=although@although-with(ingawa) | S2 njia=path | V2 ilikuwa_na=have+PAST>be | O2 mwinuko=steep mkali=sharp>steep , | V tulifika=reach+we+PAST | P kileleni=top .
      also:
        - V P , L2 S2 V2 O2
        - licha ya njia ya mwinuko mkali, tulifika kileleni.
        - tulifika kileleni, licha ya njia ya mwinuko mkali.
      not: ingawa > licha_ya / bila @although-with(ingawa) / ingawa ya @word-not-needed(ya)
    against-expectation.2:
      say: L2 ingawa=although@although-with(ingawa) | V2 ana=have+she>be+she | O2 kipaji=talent>talented , | V hajiamini=trust+self+not>have+not+confidence | M sana=very>much .
      also:
        - V M , L2 V2 O2
        - licha ya kuwa na kipaji, hajiamini sana.
        - hajiamini sana, licha ya kuwa na kipaji.
      not: ingawa ana > licha_ya ana @word-for-this-sense(ingawa,licha_ya) / ana ingawa @linker-first / ingawa kuwa_na @verb-agrees
    against-expectation.3:
      say: V ninaipenda=love+i | O taaluma=profession yangu=my , | L2 ingawa=although@although-with(ingawa) | T2 mara_nyingi=often | V2 ina=have+it>be+it | O2 shinikizo=stressful .
      also: (V O , L2 V2 O2 T2 / L2 (T2 V2-O2) , V O / L2 O (T2 V2-O2) , V)
    against-expectation.4:
      say: L2 ingawa=although@although-with(ingawa) | V2 wanagombana=argue+they | T2 mara_nyingi=often , | V wanaheshimiana=respect-verb+they+each-other .
      also:
        - (L2 T2 V2 , V / V , L2 (V2 T2))
        - licha ya kugombana mara nyingi, wanaheshimiana.
        - wanaheshimiana, licha ya kugombana mara nyingi.
      not: ingawa wanagombana > licha_ya wanagombana @word-for-this-sense(ingawa,licha_ya) / ingawa kugombana @verb-agrees / ili wanagombana @although-with(ingawa)
    against-expectation.5:
      say: V alinitambua=recognize+he+i | L2 ingawa=although@although-with(ingawa) | V2 nilikuwa=be+i+PAST | V2b nimevaa=wear | O2 kofia_ngumu=helmet .
      also: L2 V2 V2b O2 , V
    story.1:
      say: S mgahawa=restaurant wa=of Tom=tom | V ni=be | C mdogo=small mno=too | M kwa=for:kwa sherehe=party ya=of siku_ya_kuzaliwa=birthday ya=of Nina=nina .
    story.2:
      say: L2 ingawa=although | V2 ana=have+he | O2 chakula=food cha_kuwatosha=enough wote=all>everyone , | V ana=have+he | O viti=chair+PLURAL kumi_na_viwili=twelve tu=only .
    story.3:
      say: L2 ingawa=although | S2 Bwana_Silva=mr-silva | V2 anachukia=hate | O2 muziki=music wa_sauti_kubwa=loud , | M kwa_ukarimu=generously | V anatoa=offer+he | O bustani=garden yake=his | V3 itumike=use+PASSIVE .
    story.4:
      say: T saa_sita_usiku=midnight , | S wanafunzi=student+PLURAL | V wamechoka=tired mno=too , | V2 hawawezi=can+not | V2b kucheza_dansi=dance , | L3 na=and | S3 muziki=music | V3 unasimama=stop .
      clauses: 2=main 3=main
    story.5:
      say: V naomba=ask-for+i | O wimbo=song mmoja=one tu=only zaidi=more , | X tafadhali=please , | M tena=again>and kwa_sauti=loudly kubwa=big kidogo=a-little !
  questions:
    - Tom amepungukiwa na nini? | Viti. | Chakula. | Sahani.
    - Nani anataka muziki zaidi saa sita usiku? | Bwana Silva. | Nina. | Wanafunzi.
