understatement:
  title: Kupunguza uzito wa kauli
  patterns:
    double-negative:
      name: Kukubali kwa kukanusha kinyume
      shape:
        - si kwamba S ha+V
        - S hakosi O
      notes: double-negative understatement-with(hakosi)
    dry-irony:
      name: Kusema kwa kejeli ya chinichini
      shape:
        - S si C hasa
        - S si C hata kidogo
      notes: understatement-with(si_…_hasa) far-from-with(si_…_hata_kidogo)
  sentences:
    double-negative.1:
      say: V si=be+not@understatement-with(si_ajabu) | C ajabu=unusual | L2 [ kwa=for:kwa ] | S2 bei=price | V2 kubadilikabadilika=fluctuate | T2 wakati=time:wakati huu=this wa=of mwaka=year .
      clauses: 2=S
      also:
        - T2 , V C L2 S2 V2
        - S2 V2 (T2 V-C) ~L2
        - V C T2 L2 S2 V2
      not: si ajabu > hapana ajabu / hana ajabu @negation-with(si) / ajabu si @complement-after-verb
    double-negative.2:
      say: S pendekezo=proposal lako=your | V halikosi=lack+not>not+without@double-negative | O ubora=merit , | L2 lakini=but | V2 linahitaji=need+it | O2 bajeti=budget yenye_uhalisia=realistic zaidi=more .
      clauses: 2=main
      not: halikosi > halikosa @form-of-word(kukosa,halikosi) / hakikosi @noun-class-agrees(pendekezo) / halikosi bila @word-not-needed(bila)
    double-negative.3:
      say: V si=be+not@double-negative | L2 kwamba=that-clause | S2 maridhiano=reconciliation kati_ya=between familia=family [ hizo=that:hiyo ] mbili=two | V2 hayawezekani=impossible , | T2 hata=even sasa=now .
      clauses: 2=C
      also:
        - (T2 , (V-L2 S2) V2 / S2 V L2 V2 , T2)
        - si kwamba maridhiano kati ya familia mbili hizo hayawezekani, hata sasa.
        - si kwamba maridhiano kati ya hizo familia mbili hayawezekani, hata sasa.
        - hata sasa, si kwamba maridhiano kati ya familia mbili hizo hayawezekani.
        - hata sasa, si kwamba maridhiano kati ya hizo familia mbili hayawezekani.
        - V L2 (T2 S2) V2
    double-negative.4:
      say: V siwezi=can+not+i@double-negative | Vb kusema=say | L2 [ kwamba=that-clause ] | V2 siikumbuki=remember+not+i>feel+none+i | M2 kwa_hamu=wistfully>nostalgia | O2 miaka=year+PLURAL yangu=my ya=of>as uanafunzi=student:uanafunzi .
      clauses: 2=O
      also: V Vb L2 V2 O2 M2
    double-negative.5:
      say: V si=be+not@double-negative | L2 kwamba=that-clause | V2 hatuzijui=unaware+we | O2 hatari=risk za=of safari=journey ngumu=arduous kama=like-similar>such hiyo=that:hiyo>such .
      clauses: 2=C
      also: O2 , V L2 V2
      not: si kwamba hatuzijui > hapana kwamba hatuzijui @negation-with(si) / si kwamba si tunazijua @negative-in-verb / si kwamba hatuzijua @form-of-word(kujua,hatuzijui)
    dry-irony.1:
      say: S kupoteza=lose miavuli=umbrella+PLURAL mitatu=three katika=in wiki=week moja=one | V si=be+not | X hasa=exactly>hardly-ironic@understatement-with(si_…_hasa) | C uthibitisho=proof wa=of kumbukumbu=memory isiyokosea=infallible .
      also:
        - S V C X
        - kupoteza miavuli mitatu katika wiki moja si uthibitisho hasa wa kumbukumbu isiyokosea.
      not: si > hapana / hana / bila @negation-with(si)
    dry-irony.2:
      say: S hoteli=hotel yetu=our [ iliyokuwa=be+RELATIVE ] kati_ya=between uwanja_wa_ndege=airport na=and barabara_kuu=highway | V haikuwa=be+not+PAST | C tulivu=tranquil | M hata=even>anything-but@far-from-with(hata_kidogo) kidogo=a-little>anything-but .
      also: hoteli yetu iliyokuwa kati ya barabara kuu na uwanja wa ndege haikuwa tulivu hata kidogo.
      not: haikuwa tulivu hata kidogo > ilikuwa tulivu hata kidogo @negative-concord(hata_kidogo) / haikuwa tulivu kidogo hata / haikuwa tulivu hata ndogo @fixed-expression(hata_kidogo)
    dry-irony.3:
      say: M kwa_kuangalia=judging-by ujumbe=message wako=your , | S kusema=say>brevity kwa=with:kwa ufupi=brevity | V si=be+not | X hasa=exactly@understatement-with(si_…_hasa) | C kipaji=strong-point chako=your kikuu=main>great-degree .
      also:
        - (M , S V C X / S V (X C) , M)
        - S , M , V (X C)
    dry-irony.4:
      say: S karoti=carrot mbili=two na=and kiazi=potato baridi=cold | V si=be+not | X hasa=exactly>hardly-ironic@understatement-with(si_…_hasa) | C chakula_cha_jioni=dinner cha_kifahari=opulent .
      also:
        - S V C X
        - kiazi baridi na karoti mbili si hasa chakula cha jioni cha kifahari.
        - kiazi baridi na karoti mbili si chakula cha jioni cha kifahari hasa.
      not: si > hapana / havina / bila @negation-with(si)
    dry-irony.5:
      say: S maelezo=explanation yake=her , | V2 yaliyojaa=full+RELATIVE | O2 istilahi=jargon za_kiufundi=technical , | V hayakumsaidia=help+not>helpful | O mwanagenzi=beginner | M hata_kidogo=anything-but@far-from-with(hata_kidogo) .
      clauses: 2=in-S
      also: S , V2 O2 , V M O
    story.1:
      say: T baada_ya=after saa=hour nyingi=many za=of kazi=work-noun ya_uangalifu=painstaking , | S Omar=omar | V alimwandalia=serve+PAST | R Sara=sara | O keki=cake nyeusi=black tititi=completely:tititi ya=of siku_ya_kuzaliwa=birthday .
    story.2:
      say: V si=be+not | C kazi_bora=masterpiece | X hasa=exactly>hardly-ironic , | L2 lakini=but | S2 sehemu=part ya=of katikati=middle | V2 haikosi=lack+not>not+without | O2 ladha=flavor fulani=some:fulani .
      clauses: 2=main
    story.3:
      say: V2 akiwa=be | V2b amekasirika=indignant , | S Omar=omar | V alijaribu=try+PAST | Vb kukata=cut | O kipande=slice , | S3 kisu=knife | V3 kikavunjika=break-intransitive+and .
      clauses: 3=main
    story.4:
      say: T kisha=then | S Tom=tom | V akafika=arrive | M na=with keki=cake isiyo_na_dosari=impeccable , | L2 ambayo=RELATIVE | S2 Sara=sara | V2 alikuwa=be+PAST | V2b ameiagiza=order | T2 wiki=week moja=one kabla=beforehand .
      clauses: 2=in-M
    story.5:
      say: T baada_ya=after miaka=year+PLURAL kumi=ten ya=of ndoa=marriage , | X@aside-after-phrase mpenzi=dear:mpenzi wangu=my , | V si=be+not | L2 kwamba=that-clause | S2 janga=calamity hili=this | V2 halikutarajiwa=unexpected | M2 kabisa=wholly .
      clauses: 2=C
  questions:
    - Nini kilitokea Omar alipojaribu kukata kipande? | Kisu kilivunjika. | Sahani ilianguka. | Aliumia kidole.
    - Kwa nini Tom alileta keki? | Sara alikuwa ameiagiza. | Omar alikuwa ameomba msaada. | Ilikuwa imebaki mgahawani.

speeches:
  title: Hotuba
  patterns:
    rhetorical-question:
      name: Swali la balagha
      shape:
        - ni nani asiye+V ?
        - S V nini ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: Kusawazisha vinyume viwili
      shape:
        - S V M , lakini V M
        - S ha+V ku+Vb , bali ku+V
      notes: parallel-halves contrast-with(bali)
  sentences:
    rhetorical-question.1:
      say: V [ ni=be ] | C nani=who@rhetorical-question miongoni=among mwetu=we | L2 [ ambaye=RELATIVE ] | V2 hajawahi=ever+not>never | V2b kushindwa=succumb | E2 na=by:na kishawishi=temptation cha=of kuahirisha=postpone kazi=task ngumu=difficult ?
      clauses: 2=in-C
      also: miongoni mwetu, ni nani ambaye hajawahi kushindwa na kishawishi cha kuahirisha kazi ngumu?
      not: nani miongoni mwetu > gani miongoni mwetu @word-for-this-sense(nani,gani) / nani miongoni sisi / nani miongoni chetu @fixed-expression(miongoni_mwetu)
    rhetorical-question.2:
      say: S vizazi_vijavyo=posterity | V vitatufikiriaje=think+we+how>think+what+we@rhetorical-question | V2 tukifuja=squander+we+if | O2 kila_kitu=everything | V3 tulichorithi=inherit+we+RELATIVE ?
      clauses: 3=in-O2
      also: V2 O2 V3 , S V
      not: vitatufikiriaje > vitatufikiria gani @word-for-this-sense(-je,gani) / kitatufikiriaje / zitatufikiriaje @noun-class-agrees(vizazi)
    rhetorical-question.3:
      say: S kipaji=talent kikubwa=great-degree | V kina=have>be | O faida=use-benefit gani=which>what@rhetorical-question | M bila=without ukakamavu=tenacity wa=of kumaliza=finish kazi=work-noun ?
      also: (M , S V O / S M V O / V O S M)
      not: faida gani > gani faida @word-after-noun(gani) / faida nani @word-for-this-sense(gani,nani) / faida kigani @word-never-changes(gani)
    rhetorical-question.4:
      say: V ningewezaje=can+i+how@rhetorical-question | Vb kufumbia_macho=condone | O tabia=behavior ya_kikatili=callous kama=like-similar>such hiyo=that:hiyo>such | L2 na=and | X2 bado=still>nevertheless | V2 nijiite=call-name+self | C2 daktari=doctor ?
      clauses: 2=main
      also: ningewezaje kufumbia macho tabia kama hiyo ya kikatili na bado nijiite daktari?
    rhetorical-question.5:
      say: X@question-particle-first(hivi) [ hivi=QUESTION@rhetorical-question ] | Xb kweli=really | V mnaamini=believe+you-plural | L2 [ kwamba=that-clause ] | S2 maji=water safi=clean | V2 ni=be | C2 bidhaa=commodity | X2 tu=only | M2 kama=like-similar nyingine=other [ yoyote=any ] ?
      clauses: 2=O
      also:
        - X (Xb V) L2 S2 V2 C2 (X2 M2)
        - X V L2 (Xb S2) V2 C2 X2 M2
        - hivi kweli mnaamini kwamba maji safi ni bidhaa tu kama yoyote nyingine?
        - hivi kweli mnaamini kwamba maji safi ni kama bidhaa nyingine yoyote tu?
    balanced-opposites.1:
      say: S imani=trust-noun | V hujengwa=build+PASSIVE | T kwa=for-duration>during miaka=year+PLURAL mingi=many , | L2 lakini=but@parallel-halves | V2 hupotea=lose:kupotea | T2 kwa=for-duration>in sekunde=second-time [ chache=a-few ] .
      clauses: 2=main
      not: hupotea > hupoteza @transitive-pair(kupotea,kupoteza) / ihupotea @word-never-changes(hupotea) / potea @form-needed(HABITUAL)
    balanced-opposites.2:
      say: S umaarufu=fame | V ni=be | C wa=of kelele=noise>loud na=and wa_kupita=ephemeral , | L2 ilhali=whereas@parallel-halves | S2 urafiki=friendship wa_kweli=genuine | V2 ni=be | C2 mtulivu=quiet na=and wa_kudumu=lasting .
      also:
        - (S2 V2 C2 , L2 S V C / L2 S V C , S2 V2 C2)
        - umaarufu ni wa kupita na wa kelele, ilhali urafiki wa kweli ni wa kudumu na mtulivu.
        - umaarufu ni wa kupita na wa kelele, ilhali urafiki wa kweli ni mtulivu na wa kudumu.
        - umaarufu ni wa kelele na wa kupita, ilhali urafiki wa kweli ni wa kudumu na mtulivu.
    balanced-opposites.3:
      say: V hatukuja=come+not+we | Vb kuombolezea=lament | O yaliyopita=past-noun , | L2 bali=but-rather@parallel-halves | V2 kujiandaa=prepare:kujiandaa | M2 kwa=for:kwa yajayo=future:yajayo .
      clauses: 2=main
      not: bali kujiandaa > ingawa kujiandaa @word-for-this-sense(bali,ingawa) / kujiandaa bali @linker-between-clauses / bali jiandaa @parallel-halves
    balanced-opposites.4:
      say: M katika=in upweke=solitude | V nilijifunza=learn+i | Vb kujielewa=understand+self , | L2 na=and@parallel-halves | M2 katika=in ushirika=companionship:ushirika | V2 [ nilijifunza=learn+i ] | V2b kuwaelewa=understand | O2 wengine=other .
      clauses: 2=main
      also: (M V-Vb) , L2 (M2 V2-V2b-O2)
    balanced-opposites.5:
      say: L2 kila=every | V2 tupatapo=get+we+when-link>with | O2 rafiki=friend mpya=new , | S huzuni=sorrow zetu=our | V hupungua=diminish+HABITUAL | L3 na=and@parallel-halves | S3 furaha=joy [ zetu=our ] | V3 huongezeka=multiply+HABITUAL .
      clauses: 3=main
      also: (L2 V2 O2 , S3 V3 L3 S V / (S V L3 S3 V3 / S3 V3 L3 S V) L2 V2 O2)
      not: huongezeka > huongeza @transitive-pair(kuongezeka,kuongeza) / zihuongezeka @word-never-changes(huongezeka) / ongezeka @parallel-halves
    story.1:
      say: S mji=town | V ulipanga=plan-verb+PAST | Vb kubomoa=demolish | O daraja=bridge bovu=derelict la_zamani=old , | L2 kwa_hiyo=so | S2 Bwana_Silva=mr-silva | V2 akasimama=stand-up | V2b kuzungumza=speak .
      clauses: 2=main
    story.2:
      say: V ni=be | C nani=who>which kati=among:kati yenu=you-plural | L2 ambaye=RELATIVE | V2 hakujifunza=learn+not | V2b kuvua_samaki=fish-verb | P2 kwenye=at>from daraja=bridge lile=that | T2 utotoni=child:utoto+in ?
      clauses: 2=in-C
    story.3:
      say: V lilitubeba=carry+it+we>support+it+we | T katika=in ujana=youth wetu=our , | S2 nasi=and+we | X2 lazima=must | V2 tulibebe=carry+it>support+it | T2 katika=in uzee=old-age wake=its .
      clauses: 2=main
    story.4:
      say: T baada_ya=after makofi=applause ya_kishindo=resounding , | S mtu_fulani=someone | V aliuliza=ask+PAST | V2 itachukua=take-time | T2 muda_gani=how-long | V2b kupanga=plan-verb | O2 ukarabati=repair-noun .
      clauses: 2=O
    story.5:
      say: S Bwana_Silva=mr-silva | V alitoa=take-out>take | P mkobani=bag mwake=his | O michoro=technical-drawing+PLURAL ya_kina=detailed>meticulous | V2 aliyokuwa=be+he+RELATIVE | V2b ameimaliza=finish | T2 miaka=year+PLURAL ishirini=twenty kabla=beforehand>earlier .
      clauses: 2=in-O
  questions:
    - Bwana Silva aliwakumbusha wasikilizaji wake nini? | Kujifunza kuvua samaki. | Kwenda shuleni kwa miguu. | Mafuriko makubwa.
    - Mkobani mwake mlikuwa na nini? | Michoro ya ukarabati. | Picha za mke wake. | Jiwe la daraja.

contracts:
  title: Mikataba
  patterns:
    rights-and-duties:
      name: Kutaja haki na wajibu
      shape:
        - S ana haki ya ku+V O
        - S anawajibika ku+Vb O
      notes: formal-right-with(haki_ya) formal-duty-with(kuwajibika)
    remote-condition:
      name: Kuweka sharti la hali isiyotarajiwa
      shape: endapo S ata+V O , S ata+V
      notes: remote-condition-with(endapo) remote-condition-with(iwapo)
  sentences:
    rights-and-duties.1:
      say: S mpangaji=tenant | V ana=have>be | O haki=right-entitlement>entitled@formal-right-with(haki_ya) ya=of kutumia=use bustani=garden | L2 na=and | V2 anawajibika=obliged@formal-duty-with(kuwajibika) | V2b kuitunza=maintain+it .
      clauses: 2=main
      not: haki ya kutumia > haki cha kutumia @noun-class-agrees(haki) / haki ya anatumia / haki ya atumie @verb-form-after(ya,INFINITIVE)
    rights-and-duties.2:
      say: S wafanyakazi=employee+PLURAL wote=all | V wanatakiwa=require+PASSIVE@formal-duty-with(kutakiwa) | Vb kuzingatia=adhere | O kanuni=rule kali=stringent za=of usalama=safety za=of maabara=laboratory .
      also:
        - wafanyakazi wote wanatakiwa kuzingatia kanuni kali za maabara za usalama.
      not: wanatakiwa kuzingatia > anatakiwa kuzingatia @verb-agrees / wanatakiwa wanazingatia @one-verb-changes / wanatakiwa zingatia @verb-form-after(kutakiwa,INFINITIVE)
    rights-and-duties.3:
      say: S mkataba=contract | V unabainisha=stipulate | L2 [ kwamba=that-clause ] | X2 [ ni=be ] sharti=must:sharti@formal-duty-with(sharti) | V2 tulipe=pay+we+SUBJUNCTIVE | O2 kila=every ankara=invoice | T2 ndani_ya=within siku=day thelathini=thirty .
      clauses: 2=O
      also: S V L2 (T2 X2 V2 O2 / O2 X2 V2 T2)
    rights-and-duties.4:
      say: V2 ukiwa=be+you>as | C2 mrithi=beneficiary pekee=sole , | V una=have+you | O haki=right-entitlement@formal-right-with(haki_ya) ya=of kukubali=accept au=or kukataa=refuse urithi=inheritance .
      also:
        - V O V2 C2
        - ukiwa mrithi pekee, una haki ya kukataa au kukubali urithi.
        - ukiwa mrithi pekee, una haki ya kukubali urithi au kukataa.
        - una haki ya kukataa au kukubali urithi ukiwa mrithi pekee.
      not: una haki ya > una kulia ya @word-for-this-sense(haki,kulia) / una haki cha @noun-class-agrees(haki) / uko haki ya @have-with(kuwa_na)
    rights-and-duties.5:
      say: S kila=every mshiriki=participant | V ana=have | O haki=right-entitlement@formal-right-with(haki_ya) ya=of kutotambulishwa=anonymity , | L2 ambayo=RELATIVE | S2 watafiti=researcher+PLURAL | V2 wana=have | O2 wajibu=duty@formal-duty-with(wajibu_wa) wa=of kuilinda=protect .
      clauses: 2=in-O
    remote-condition.1:
      say: L2 endapo=if:endapo@remote-condition-with(endapo) | S2 upande=party-contract wowote=any | V2 utashindwa=fail-to+FUTURE | V2b kutimiza=fulfill | O2 wajibu=obligation wake=its wa_kimkataba=contractual , | S mkataba=agreement | V utakoma=end-verb:kukoma+FUTURE | T mara_moja=immediately .
      also: (S V T L2 S2 V2 V2b O2 / L2 S2 V2 V2b O2 , T S V)
      not: utashindwa > kushindwa @verb-agrees / kitashindwa / litashindwa @noun-class-agrees(upande)
    remote-condition.2:
      say: L2 endapo=if:endapo@remote-condition-with(endapo) | V2 utashindwa=fail-to+you+FUTURE | V2b kurejesha=repay | O2 mkopo=loan | T2 kwa_wakati=on-time , | S riba=interest-money ya_ziada=additional | V itatozwa=accrue:kutozwa+FUTURE .
      also:
        - (S V L2 V2 V2b O2 T2 / L2 V2 V2b (O2 T2) , (S V))
        - V S L2 V2 V2b O2 T2
      not: endapo utashindwa > unapaswa utashindwa / ili utashindwa @remote-condition-with(endapo) / endapo kushindwa @verb-agrees
    remote-condition.3:
      say: L2 iwapo=if:iwapo>case@remote-condition-with(iwapo) , | M2 kinyume_na_matarajio=unlikely:kinyume_na_matarajio , | V2 kutatokea=happen+FUTURE | S2@existing-thing-after-verb mgogoro=dispute , | S mtaalamu=expert huru=independent | V atasuluhisha=mediate+FUTURE .
      also:
        - (L2 V2 S2 M2 , S V / S V L2 (M2 V2-S2))
        - M2 , L2 V2 S2 , S V
    remote-condition.4:
      say: L2 endapo=if:endapo@remote-condition-with(endapo) | S2 shaka=doubt-noun yoyote=any | V2 itazuka=arise+FUTURE | M2 kuhusu=about uhalisi=authenticity wa=of mchoro=painting , | V tutarejesha=refund-verb+we+FUTURE | O malipo=payment>price yote=all>whole .
      also: (L2 (V2 S2 M2 / S2 M2 V2) , V O / V O L2 ((S2 V2) M2 / S2 M2 V2))
      not: endapo > inapaswa / ili / licha_ya @remote-condition-with(endapo)
    remote-condition.5:
      say: L2 [ iwapo=if:iwapo@remote-condition-with(iwapo) ] | S2 wanunuzi=buyer+PLURAL | V2 wangejitoa=withdraw+CONDITIONAL | P2 katika=in>from mauzo=sale , | V wangepoteza=forfeit+they+CONDITIONAL | O amana=deposit [ yao=their ] | M moja_kwa_moja=irrevocably .
      also: (L2 S2 V2 P2 , V M O / S2 V (O M) L2 V2 P2 / V (O M) L2 S2 V2 P2)
    story.1:
      say: L2 kabla_ya=before | V2 kumwachia=leave-behind+with | R2 Mia=mia | O2 paka=cat wake=his , | S Bwana_Silva=mr-silva | V alimkabidhi=hand-verb+she | O mkataba=contract wa_kina=detailed .
    story.2:
      say: S paka=cat | V ana=have>be | O haki=right-entitlement>entitled ya=of kutumia=use sofa=sofa , | S2 nawe=and+you | V2 unawajibika=obliged | V2b kuandaa=serve | O2 kifungua_kinywa=breakfast | T2 saa_kumi_na_moja=oclock+five alfajiri=dawn .
      clauses: 2=main
    story.3:
      say: L2 endapo=if:endapo | V2 utashindwa=fail-to+you | V2b kuamka=wake-up , | S paka=cat | V atawasilisha=submit>express | O malalamiko=grievance+PLURAL yake=its | M bila=without kukawia=delay:kukawia .
    story.4:
      say: S Mia=mia | V alitii=obey+PAST | M kwa_bidii=diligently , | L2 na=and | T2 kwa=for:kwa wiki=week nzima=whole | V2 hakuchelewa=late+not+she | T2b kamwe=never .
      clauses: 2=main
    story.5:
      say: S2 Bwana_Silva=mr-silva | V2 aliporudi=return+when-link , | S wateja=client+PLURAL wa=of Mia=mia>her waliostaajabu=astonished | V walimsihi=beg+he | V3 aurefushe=prolong+SUBJUNCTIVE | O3 mkataba=contract .
      clauses: 3=O
  questions:
    - Mkataba ulimtaka Mia afanye nini? | Aandae kifungua kinywa saa kumi na moja alfajiri. | Amwagilie bustani maji. | Apige simu kila jioni.
    - Kwa nini wateja walitaka mkataba uendelee? | Hatimaye Mia alikuwa anawahi. | Mia alikuwa amepunguza bei. | Walipenda kucheza na paka.

research:
  title: Utafiti
  patterns:
    to-what-extent:
      name: Kueleza jambo ni kweli kwa kiasi gani
      shape:
        - S V ni kwa kiasi gani S V O
        - S V kwa kadiri S anavyo+V
      notes: extent-with(kwa_kiasi_gani) extent-with(kwa_kadiri)
    denying-an-inference:
      name: Kukataa hitimisho la haraka
      shape: S haimaanishi kwamba S V
      notes: deny-inference-with(haimaanishi_kwamba) content-after-verb
  sentences:
    to-what-extent.1:
      say: S utafiti=study-noun | V unachunguza=examine | M2@opener-first(kwa_kiasi_gani) [ ni=be ] kwa=to kiasi=extent:kiasi@extent-with(kwa_kiasi_gani) gani=which | S2 ukosefu=lack-noun wa=of usingizi=sleep-noun | V2 unaathiri=affect | O2 uwezo=ability wa_kufikiri=cognitive .
      clauses: 2=O
      also:
        - utafiti unachunguza ukosefu wa usingizi unaathiri uwezo wa kufikiri kwa kiasi gani.
        - utafiti unachunguza ukosefu wa usingizi unaathiri kwa kiasi gani uwezo wa kufikiri.
      not: kiasi gani > gani kiasi @word-after-noun(gani) / kiasi nini @word-for-this-sense(gani,nini) / kiasi nani @word-for-this-sense(gani,nani)
    to-what-extent.2:
      say: T bado=yet | V hatujui=know+not+we | S2 kelele=noise | V2 zinazuia=hinder | M2 kwa=to kiasi=extent:kiasi@extent-with(kwa_kiasi_gani) gani=which | O2 mawasiliano=communication kati_ya=between nyangumi=whale .
      clauses: 2=O
      also: (T V) (M2 S2 V2 O2 / S2 V2 (O2 M2))
    to-what-extent.3:
      say: S nadharia_tete=hypothesis | V ina=have>be | O manufaa=useful | X tu=only | L2 [ kwa=to ] kadiri=extent:kadiri@extent-with(kwa_kadiri) | V2 inavyoweza=can+it | V2b kujaribiwa=test-verb+PASSIVE .
      also: S V O L2 (X V2 V2b / V2 V2b X)
      not: inavyoweza > inayeweza / kuweza @fixed-pair(kadiri,-vyo-) / anavyoweza @noun-class-agrees(nadharia)
    to-what-extent.4:
      say: V sikuwa=be+not+i+PAST | Vb nimetambua=realize>underestimate | M kikamilifu=entirely:kikamilifu>underestimate | M2@opener-first(kwa_kiasi_gani) kwa=to kiasi=degree:kiasi@extent-with(kwa_kiasi_gani) gani=which | S2 dhana=preconception zangu=my [ mwenyewe=own ] za_awali=preconception+PART | V2 zingeweza=can+CONDITIONAL | V2b kupotosha=skew | O2 matokeo=result .
      clauses: 2=O
      also:
        - V Vb M S2 V2 V2b (O2 M2)
        - V Vb M S2 V2 M2 V2b O2
    to-what-extent.5:
      say: S usahihi=accuracy wa=of utabiri=forecast wako=your | V unategemea=depend | M kwa=to kiasi=extent:kiasi@extent-with(kwa_kiasi_gani) gani=which | O data=data za_hali_ya_hewa=meteorological za_eneo_husika=local ?
      also: (M S V O / S V O M)
      not: kwa kiasi gani > kwa gani kiasi @word-after-noun(gani) / kwa kiasi nini @word-for-this-sense(gani,nini) / kiasi gani kwa @word-before-noun(kwa)
    denying-an-inference.1:
      say: S uhusiano=correlation kati_ya=between vitu=thing+PLURAL viwili=two | V haumaanishi=mean+not@deny-inference-with(haumaanishi_kwamba) | L2 [ kwamba=that-clause ] | S2 kimoja=one | V2 kinasababisha=cause | O2 kingine=other .
      clauses: 2=O
      not: haumaanishi > haumaanisha @form-of-word(kumaanisha,haumaanishi) / havimaanishi @noun-class-agrees(uhusiano) / hapana unamaanisha @negative-in-verb
    denying-an-inference.2:
      say: S2 profesa=professor mashuhuri=eminent | V2 kuunga_mkono=support+INFINITIVE | O2 nadharia=theory | V hakumaanishi=mean+not@deny-inference-with(hakumaanishi_kwamba) | L3 [ kwamba=that-clause ] | V3 ni=be | C3 sahihi=correct .
      clauses: 2=S 3=O
    denying-an-inference.3:
      say: S badiliko=change-noun [ hilo=that:hiyo ] | X karibu=almost | V halionekani=imperceptible , | L2 lakini=but | S2 [ hiyo=that:hiyo ] | V2 haimaanishi=follow-logically+not@deny-inference-with(haimaanishi_kwamba) | L3 [ kwamba=that-clause ] | V3 tunaweza=can+we | V3b kulipuuza=ignore+it .
      clauses: 2=main 3=O2
      also: hilo badiliko karibu halionekani, lakini hiyo haimaanishi kwamba tunaweza kulipuuza.
      not: haimaanishi kwamba > haimaanisha kwamba @form-of-word(kumaanisha,haimaanishi) / haimaanishi ili / haimaanishi ambalo @that-clause-with(kwamba)
    denying-an-inference.4:
      say: S kupatikana=find:kupatikana kwa=of vifaa=artifact+PLURAL hivi=this vya_kale=artifact+PART hapa=here | V hakuthibitishi=prove+not@deny-inference-with(hakuthibitishi_kwamba) | L2 [ kwamba=that-clause ] | V2 vilitengenezwa=make:kutengeneza+they+PASSIVE | P2 hapa=here .
      clauses: 2=O
      also:
        - kupatikana hapa kwa vifaa hivi vya kale hakuthibitishi kwamba vilitengenezwa hapa.
        - kupatikana kwa hivi vifaa vya kale hapa hakuthibitishi kwamba vilitengenezwa hapa.
        - kupatikana kwa vifaa vya kale hivi hapa hakuthibitishi kwamba vilitengenezwa hapa.
      not: hakuthibitishi > havithibitishi / hawathibitishi @noun-class-agrees(kupatikana) / kutothibitisha @verb-agrees
    denying-an-inference.5:
      say: S mtu=one-general | V hawezi=can+not | Vb kuhitimisha=conclude@deny-inference-with(hawezi_kuhitimisha) | M kutokana_na=owing-to>from ushahidi=evidence haba=meager kama=like-similar>such huu=this>such | L2 kwamba=that-clause | S2 kiongezeo=food-additive hiki=this cha_chakula=food-additive+PART | V2 hakina=have+not>be | O2 madhara=damage:madhara>harmless .
      clauses: 2=O
      also:
        - (M , S V Vb L2 S2 V2 O2 / S V Vb L2 S2 V2 O2 M)
        - S , M , V Vb L2 S2 V2 O2
        - mtu hawezi kuhitimisha kutokana na ushahidi haba kama huu kwamba hiki kiongezeo cha chakula hakina madhara.
        - mtu hawezi kuhitimisha kutokana na ushahidi haba kama huu kwamba kiongezeo cha chakula hiki hakina madhara.
        - mtu hawezi kuhitimisha kutokana na ushahidi huu haba kwamba kiongezeo hiki cha chakula hakina madhara.
    story.1:
      say: S Nina=nina | V alikuwa=be+PAST | Vb akipima=measure | M2@opener-first(kwa_kiasi_gani) ni=be kwa=to kiasi=extent:kiasi gani=which | S2 rangi=color | V2 huathiri=influence-verb | O2 tabia=behavior za=of nyuki=bee .
      clauses: 2=O
    story.2:
      say: S matokeo=result yake=her | V yalionekana=seem+PAST | C dhahiri=unequivocal , | L2 kwa_kuwa=because:kwa_kuwa | S2 karibu=almost kila=every nyuki=bee | V2 aliruka=fly | P2 hadi=to:hadi kwenye=at maua=flower+PLURAL ya_buluu=blue kando_ya=next-to uzio=fence wa=of Sara=sara .
    story.3:
      say: S kukusanyika=gather kwao=their>they hapo=there:hapo | V hakuthibitishi=prove+not | L2 kwamba=that-clause | V2 wanapendelea=prefer+they | O2 rangi=color ya_buluu=blue .
      clauses: 2=O
    story.4:
      say: X@comment-first kumbe=turn-out:kumbe | S binti=daughter mdogo=small wa=of Sara=sara | V alikuwa=be+PAST | Vb akiwapa=give>serve | R nyuki=bee | O maji=water ya=of sukari=sugar | M kwa_siri=surreptitiously .
    story.5:
      say: S Nina=nina | V alirekebisha=revise+PAST | O mbinu=methodology zake=her za_utafiti=methodology+PART , | V2 akamshukuru=thank+and | O2 mtafiti=researcher mwenzake=colleague:mwenzi+her mdogo=small>young kuliko=than wote=all | P2 katika=in makala=article iliyochapishwa=publish+PASSIVE .
      clauses: 2=main
  questions:
    - Kwa nini nyuki walikusanyika kando ya uzio? | Mtoto aliwapa maji ya sukari. | Walipendelea maua ya buluu. | Hapakuwa na upepo hapo.
    - Nina alimshukuru nani katika makala yake? | Binti wa Sara. | Profesa wake. | Bwana Silva.

diplomacy:
  title: Diplomasia
  patterns:
    softened-disagreement:
      name: Kupinga kwa upole
      shape:
        - labda S V , lakini S V
        - sina uhakika kama S V
      notes: soften-with(labda) soften-with(sina_uhakika)
    tactful-refusal:
      name: Kukataa kwa staha
      shape:
        - ingawa S V , ninasikitika kwamba S V
        - S V , lakini kwa bahati mbaya S V
      notes: tactful-refusal-with(ninasikitika) tactful-refusal-with(kwa_bahati_mbaya)
  sentences:
    softened-disagreement.1:
      say: X kwa_heshima_zote=with-all-due-respect , | V ninajiuliza=wonder+i@soften-with(ninajiuliza_kama) | L2 kama=whether | S2 mbinu=tactic hii=this | V2 inaweza=can>may | V2b kuleta=bring>be | O2 matokeo=result>counterproductive kinyume=counterproductive | M2 kwa_kiasi_fulani=somewhat .
      clauses: 2=O
      also:
        - (X , V L2 ((S2 M2) V2 V2b O2 / S2 V2 M2 V2b O2) / V , X , L2 S2 V2 V2b O2 M2 / V L2 S2 V2 V2b O2 M2 , X)
        - kwa heshima zote, ninajiuliza kama hii mbinu inaweza kuleta matokeo kinyume kwa kiasi fulani.
      not: kama > ili / gani / ambayo @indirect-question-with(kama)
    softened-disagreement.2:
      say: V ninaelewa=understand+i | O kero=frustration yako=your , | L2 lakini=but | V2 sina=have+not+i>be+not+i | O2 uhakika=certain@soften-with(sina_uhakika) | L3 [ kama=whether>that-clause ] | V3 alitenda=act+he+PAST | M3 kwa=because-of:kwa nia_mbaya=malice .
      clauses: 2=main 3=C2
      not: sina uhakika > siko uhakika / si uhakika / sina ya uhakika @fixed-expression(sina_uhakika)
    softened-disagreement.3:
      say: X@comment-first yawezekana_kabisa=quite-possibly@soften-with(yawezekana) | V uko=be+you | C sahihi=right-person , | L2 lakini=but | X2 [ je=QUESTION ] , | S2 lugha=language>tone ya_maridhiano=conciliatory | V2 isingetusaidia=help+not+we+CONDITIONAL | M2 zaidi=more ?
      clauses: 2=main
      also: X V C , L2 X2 , S2 M2 V2
    softened-disagreement.4:
      say: V tunaliona=see+we | O suala=matter [ hili=this ] | M tofauti=differently kidogo=slightly@soften-with(kidogo) , | L2 kwa_kuwa=because:kwa_kuwa | S2 faida=profitability | V2 si=be+not | C2 jambo=thing:jambo>concern pekee=sole tunalojali=concern:kujali+our .
      also:
        - (O V M , L2 S2 V2 C2 / L2 S2 V2 C2 , (V O) M)
        - V M O , L2 S2 V2 C2
        - tunaliona hili suala tofauti kidogo, kwa kuwa faida si jambo pekee tunalojali.
    softened-disagreement.5:
      say: X labda=perhaps@soften-with(labda) | V ninakosea=mistaken+i , | L2 lakini=but | S2 takwimu=figure-number hizi=this | V2 hazionekani=seem+not | V2b kuthibitisha=substantiate | O2 dai=claim-noun lako=your .
      clauses: 2=main
      also: labda ninakosea, lakini hizi takwimu hazionekani kuthibitisha dai lako.
      not: hazionekani > hazioni @word-for-this-sense(kuonekana,kuona) / hawaonekani @noun-class-agrees(takwimu) / hazionekana @form-of-word(kuonekana,hazionekani)
    tactful-refusal.1:
      say: L2 ingawa=although | V2 ninathamini=appreciate+i | M2 [ sana=very ] | O2 pendekezo=proposition lako=your la_ukarimu=generous , | V ninasikitika=regret+i@tactful-refusal-with(ninasikitika) | L3 [ kwamba=that-clause ] | V3 sina_budi=must:kutokuwa_na_budi+i | V3b kulikataa=decline .
      clauses: 3=O
      also: (L2 V2 O2 M2 , V L3 V3 V3b / V L3 V3 V3b , L2 V2 (M2 O2) / L2 V2 O2 , V M2 L3 V3 V3b)
      not: sina_budi kulikataa > nina_budi kulikataa @fixed-expression(sina_budi) / sina_budi nililikataa / sina_budi kataa @verb-form-after(sina_budi,INFINITIVE)
    tactful-refusal.2:
      say: V tunasikitika=regret+we@tactful-refusal-with(tunasikitika) | L2 [ kwamba=that-clause ] | V2 hatuna=have+not+we>be+not+we | O2 uwezo=ability>able wa=of kufadhili=subsidize tamasha=festival lenu=your:-enu | T2 mwaka=year huu=this .
      clauses: 2=O
      also: (V L2 T2 V2 O2 / T2 V L2 V2 O2)
      not: wa kufadhili > wa tunafadhili @verb-form-after(wa,INFINITIVE) / ya kufadhili / cha kufadhili @noun-class-agrees(uwezo)
    tactful-refusal.3:
      say: V nimeguswa=touched+i | E na=by:na imani=trust-noun yenu=your:-enu , | L2 lakini=but | V2 ningependelea=prefer+i+CONDITIONAL@soften-with(ningependelea) | V2b kutokuwa=be+not>act+not | C2 mpatanishi=intermediary .
      clauses: 2=main
      not: kutokuwa > hapana kuwa / hakuwa / sikuwa @negation-with(kuto-)
    tactful-refusal.4:
      say: V ningeihariri=edit+i+CONDITIONAL | O diwani=anthology [ hiyo=that:hiyo ] | M kwa_furaha=gladly , | L2 lakini=but | X2 kwa_bahati_mbaya=unfortunately@tactful-refusal-with(kwa_bahati_mbaya) | S2 ratiba=schedule yangu=my | V2 imejaa=full .
      clauses: 2=main
      also: (V (O M) / M V O) , L2 (X2 S2 V2 / S2 (X2 V2))
    tactful-refusal.5:
      say: L2 ingawa=although | V2 hatupingi=averse+not+we | O2 ushirikiano=collaboration wa_baadaye=future-adj , | X kwa_bahati_mbaya=unfortunately@tactful-refusal-with(kwa_bahati_mbaya) | V hatuwezi=can+not+we | Vb kukubali=accept | O masharti=terms haya=this .
      also:
        - (X V Vb O , L2 V2 O2 / L2 V2 O2 , V Vb O X / X , L2 V2 O2 , V Vb O)
        - ingawa hatupingi ushirikiano wa baadaye, kwa bahati mbaya hatuwezi kukubali haya masharti.
        - kwa bahati mbaya hatuwezi kukubali haya masharti, ingawa hatupingi ushirikiano wa baadaye.
    story.1:
      say: S Omar=omar , | V2 aliyejiona=consider-regard+self+RELATIVE | C2 bingwa=virtuoso wa=of gitaa=guitar , | V alijitolea=offer:kujitolea | Vb kutumbuiza=play-music:kutumbuiza | P katika=in mgahawa=restaurant wa=of Tom=tom | T kila=every jioni=evening .
      clauses: 2=in-S
    story.2:
      say: L2 ingawa=although | V2 ninathamini=value-verb+i | M2 sana=very | O2 pendekezo=proposal>offer-noun lako=your , | V siwezi=can+not+i | Vb kuinyima=deprive | R familia=family yako=your | O uwepo=companionship:uwepo wako=your .
    story.3:
      say: X asante=thank-you kwa=for:kwa kutujali=thoughtful:kujali , | L lakini=but | Xb labda=perhaps | V unakuza=overestimate+you | M kidogo=slightly | O hasara=loss:hasara>sacrifice yetu=our .
    story.4:
      say: T hatimaye=finally | S Tom=tom | V alikiri=confess+PAST | L2 kwamba=that-clause | S2 nyimbo=song+PLURAL za_huzuni=melancholy za=of Omar=omar | V2 ziliwahi=ever>once | V2b kuwaliza=cry+CAUSATIVE | O2 wateja=customer+PLURAL wawili=two .
      clauses: 2=O
    story.5:
      say: T sasa=now | S Omar=omar | V hutumbuiza=play-music:kutumbuiza | Tb wakati_wa_kufunga=closing-time tu=only , | L2 na=and | S2 wageni=guest+PLURAL | V2 hutawanyika=disperse | T2 ndani_ya=within dakika=minute chache=a-few .
      clauses: 2=main
  questions:
    - Kwa nini Tom alikataa mwanzoni? | Nyimbo za Omar zilikuwa zimewaliza wateja. | Omar alitaka pesa nyingi mno. | Mgahawa ulikuwa mdogo mno.
    - Sasa Omar hutumbuiza wakati gani? | Wakati wa kufunga. | Wakati wa chakula cha mchana. | Siku za kuzaliwa tu.

literature:
  title: Fasihi
  patterns:
    setting-a-scene:
      name: Kujenga mandhari
      shape:
        - P pali+V S
        - S alikuwa aki+Vb , huku S aki+V
      notes: place-first new-subject-last accompanying-with(huku)
    foreshadowing:
      name: Kudokeza yatakayokuja
      shape:
        - S angekuja ku+Vb O
        - S hakujua kwamba S ange+V
      notes: foreshadow-with(angekuja) foreshadow-with(-nge-)
  sentences:
    setting-a-scene.1:
      say: S ziwa=lake | V lilimetameta=shimmer+PAST | P katika=in mbalamwezi=moonlight , | L2 huku=while:huku>and@accompanying-with(huku) | S2 kengele=bell ya_mbali=distant | V2 ikitoa_mwangwi=echo-verb | P2 bondeni=valley+through .
      also: (P S V , L2 (P2 S2-V2) / S V P , L2 P2 S2 V2 / L2 S2 V2 P2 , S V P)
      not: ikitoa_mwangwi > kutoa_mwangwi @accompanying-with(-ki-) / akitoa_mwangwi / vikitoa_mwangwi @noun-class-agrees(kengele)
    setting-a-scene.2:
      say: P mwishoni=end+at mwa=of shamba_la_matunda=orchard | V@verb-before-new-subject palisimama=stand+PAST+LOCATIVE | S@new-subject-last nyumba=house isiyo_na_mapambo=austere , yenye=with:-enye ngazi=staircase za_mbao=wooden zinazoyumba=rickety .
      also:
        - V S P
        - mwishoni mwa shamba la matunda palisimama nyumba isiyo na mapambo, yenye ngazi zinazoyumba za mbao.
      not: palisimama > kusimama / alisimama / walisimama @verb-agrees
    setting-a-scene.3:
      say: P nje=outside-adv | S upepo_mkali=gale | V ulikuwa=be+PAST | Vb ukivuma=blow+PROGRESSIVE@progressive-with(-ki-) , | L2 ilhali=whereas>while | P2 ndani=inside-adv | S2 wasafiri=traveler+PLURAL | V2 walijikunyata=huddle+PAST | P2b kuzunguka=around mshumaa=candle uliosinzia=fall-asleep+RELATIVE>flicker .
      also: (P S-V-Vb) , L2 ((P2 S2) V2 / S2 V2 P2) P2b
    setting-a-scene.4:
      say: P juu=high-adv>high+over kabisa=completely ya=of mji=town uliolala=sleep+RELATIVE , | S bundi=owl mpweke=solitary | V alitua=perch+PAST | Pb kwenye=on:kwenye roshani=balcony ya=of chuma=iron yenye_nakshi=ornate .
      also:
        - (S V Pb P / P , Pb , (S V) / P V S Pb)
        - juu kabisa ya mji uliolala, bundi mpweke alitua kwenye roshani yenye nakshi ya chuma.
    setting-a-scene.5:
      say: S maji=water>tide | V yalikuwa=be+PAST | Vb yanakupwa=ebb@progressive-with(yalikuwa_yana-) , | L2 na=and | S2 bandari=harbor tupu=empty | V2 ilinuka=smell+PAST | O2 chumvi=salt .
      clauses: 2=main
      also: S2 V2 O2 , L2 S V Vb
      not: yalikuwa yanakupwa > yalikuwa kupwa @progressive-with(yalikuwa_yana-) / kilikuwa yanakupwa @noun-class-agrees(maji) / yanakupwa yalikuwa @second-verb-follows
    foreshadowing.1:
      say: V hakujua=know+not+she | M [ hata_kidogo=anything-but ] | L2 [ kwamba=that-clause ] | S2 jambo=trifle hili=this dogo=trifle+PART | V2 lingebadilisha=change+CONDITIONAL@foreshadow-with(-nge-) | O2 mkondo=course-direction wa=of maisha=life yake=her .
      clauses: 2=O
      also:
        - hakujua hata kidogo kwamba hili jambo dogo lingebadilisha mkondo wa maisha yake.
        - hakujua hata kidogo kwamba jambo dogo hili lingebadilisha mkondo wa maisha yake.
      not: lingebadilisha > lingebadilika @transitive-pair(kubadilika,kubadilisha) / kubadilisha @foreshadow-with(-nge-) / kingebadilisha @noun-class-agrees(jambo)
    foreshadowing.2:
      say: T miaka=year+PLURAL [ mingi=many ] baadaye=later , | V angekuja=come+he+CONDITIONAL@foreshadow-with(angekuja) | Vb kulikumbuka=remember | O tabasamu=smile-noun lake=her la_mafumbo=inscrutable | L2 na=and | T2 hatimaye=finally | V2 kuelewa=understand | O2 maana=meaning yake=its .
      clauses: 2=main
      also: (T , V Vb O / V Vb O T) L2 (T2 V2-O2)
      not: angekuja kulikumbuka > angekuja kumbuka / angekuja hulikumbuka @one-verb-changes / kulikumbuka angekuja @second-verb-follows
    foreshadowing.3:
      say: T wakati_huo=at-that-time | V hakuna=exist+none>nobody | S@existing-thing-after-verb [ yeyote=anyone>nobody ] kati=among:kati>of yetu=we | V2 aliyeshuku=suspect+RELATIVE | L3 [ kwamba=that-clause ] | S3 mvua=rain [ ile=that ] nyepesi=gentle:-epesi | V3 iliashiria=herald+PAST@foreshadow-with(kuashiria) | O3 mafuriko=flood ya=of karne=century .
      clauses: 2=in-S 3=O2
      also:
        - V S (T V2) L3 S3 V3 O3
        - wakati huo hakuna yeyote kati yetu aliyeshuku kwamba ile mvua nyepesi iliashiria mafuriko ya karne.
        - wakati huo hakuna yeyote kati yetu aliyeshuku kwamba mvua nyepesi ile iliashiria mafuriko ya karne.
        - wakati huo kati yetu hakuna yeyote aliyeshuku kwamba mvua ile nyepesi iliashiria mafuriko ya karne.
    foreshadowing.4:
      say: S [ hicho=that:hiyo>it ] | V kingekuwa=be+CONDITIONAL@foreshadow-with(-nge-) | C kiangazi=summer chao=their cha_mwisho=last pamoja=together | T kabla_ya=before mfarakano=rift kati_ya=between familia=family zao=their .
      also: T , S V C
      not: kingekuwa > kuwa @foreshadow-with(-nge-) / wangekuwa / lingekuwa @noun-class-agrees(kiangazi)
    foreshadowing.5:
      say: T hatimaye=eventually | S wakati=time:wakati | V ungekuja=come+CONDITIONAL@foreshadow-with(ungekuja) | Vb kunitetea=vindicate+i , | L2 lakini=but | T2 jioni=evening ile=that | S2 onyo=warning langu=my | V2 lilipokelewa=receive+PASSIVE | M2 kwa=with:kwa dhihaka=derision .
      clauses: 2=main
      also: ((T S) V Vb / S V Vb T) , L2 ((T2 S2) V2 M2 / S2 V2 M2 T2)
    story.1:
      say: S ukungu=fog | V ulitanda=lie:kutanda | P juu_ya=over mto=river , | L2 na=and | S2 mtu=person>figure-person mmoja=one mkiwa=forlorn | V2 aliketi=sit-down>sit | V3 akisubiri=wait | O3 basi=bus la_mwisho=last .
      clauses: 2=main 3=under-2
    story.2:
      say: V alikuwa=be+PAST | C Leo=leo , | V2 akiiwazia_kwa_huzuni=brood | O2 riwaya=novel | L3 ambayo=RELATIVE | S3 wachapishaji=publisher+PLURAL tisa=nine | V3 walikuwa=be+PAST | V3b wameshaikataa=reject+already .
      clauses: 3=in-O2
    story.3:
      say: V aliuacha=leave-behind+he | O mswada=manuscript | P juu_ya=on benchi=bench , | V2 asijue=know+not | L3 kwamba=that-clause | V3 ungerudi=return+it | T3 ndani_ya=within wiki=week moja=one .
      clauses: 3=O2
    story.4:
      say: S dereva=driver wa=of basi=bus | V aliukuta=find:kukuta+it , | V2 akausoma=read+it | T2 kwa_usiku_mmoja=overnight , | V3 akamkabidhi=hand-verb+and | R3 binti=daughter yake=his , mhariri=editor .
      clauses: 2=main 3=main
    story.5:
      say: V ulirudi=return+it | M pamoja_na=with:pamoja_na mkataba=contract na=and kijibarua=note kutoka_kwa=from dereva=driver , | V2 akidai=demand | O2 mwendelezo=sequel .
  questions:
    - Leo aliuacha mswada wake wapi? | Juu ya benchi. | Ndani ya basi. | Katika maktaba.
    - Mhariri alikuwa nani? | Binti wa dereva. | Mke wa dereva. | Rafiki wa Mia.

layers:
  title: Matabaka
  patterns:
    nested-clauses:
      name: Wazo moja ndani ya jingine
      shape: S V kwamba S aliye+V … V O
      notes: nested-clauses relative-after-noun that-clause-with(kwamba)
    the-aside:
      name: Kuchomeka maoni ya pembeni
      shape: S , kama unavyo+V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V ninashuku=suspect+i | L2 [ kwamba=that-clause ] | S2 mwanamume=man | V3 aliyetuuzia=sell+we+RELATIVE@nested-clauses | O3 saa=clock hii=this ya_kale=antique | V2 alitunga=fabricate+PAST | O2 hadithi=story nzima=whole ya=of asili=origin yake=its .
      clauses: 2=O 3=in-S2
      also:
        - ninashuku kwamba mwanamume aliyetuuzia hii saa ya kale alitunga hadithi nzima ya asili yake.
        - ninashuku kwamba mwanamume aliyetuuzia saa ya kale hii alitunga hadithi nzima ya asili yake.
      not: aliyetuuzia > nani alituuzia @word-for-this-sense(-ye-,nani) / iliyotuuzia / waliotuuzia @noun-class-agrees(mwanamume)
    nested-clauses.2:
      say: S mhifadhi=curator | V alikiri=admit+PAST | L2 [ kwamba=that-clause ] | S2 chombo_cha_maua=vase | V3 kilichonunuliwa=buy+PASSIVE+RELATIVE@nested-clauses | E3 na=by:na jumba_la_makumbusho=museum | V2 kilikuwa=be+PAST | C2 mwigo=copy-imitation .
      clauses: 2=O 3=in-S2
      not: kilichonunuliwa > lililonunuliwa / aliyenunuliwa / iliyonunuliwa @noun-class-agrees(chombo)
    nested-clauses.3:
      say: X [ je=QUESTION ] , | V unajua=know+you | L2 kama=whether | S2 madereva=driver+PLURAL | L3 ambao=whose-link@nested-clauses | S3 malori=truck+PLURAL yao=their | V3 yaligongana=collide+PAST | T3 jana=yesterday | T2 bado=still | V2 wako=be | P2 hospitalini=hospital+in ?
      clauses: 2=O 3=in-S2
      also: X , V L2 S2 L3 (T3 S3-V3) (T2 V2 P2 / V2 (T2 P2))
    nested-clauses.4:
      say: V ninafurahi=glad+i | L2 [ kwamba=that-clause ] | S2 sura=chapter | L3 ambayo=RELATIVE@nested-clauses | S3 mhariri=editor wangu=my | V3 aliona=consider-regard+PAST | C3 haihitajiki=superfluous | V2 ilikuja=come+PAST>become | V2b kuwa=become | C2 kipenzi=favorite cha=of wasomaji=reader+PLURAL .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S madaktari=doctor+PLURAL | V wanaonya=warn | L2 [ kwamba=that-clause ] | S2 [ watu=people ] | V3 wanaolala=sleep+RELATIVE@nested-clauses | M3 kidogo=little-amount mno=too | V2 wako=be | C2 katika=in>prone hatari=risk>prone zaidi=more ya=of>to [ kupata=get ] maambukizi=infection .
      clauses: 2=O 3=in-S2
      also:
        - madaktari wanaonya kwamba watu wanaolala kidogo mno wako katika hatari ya kupata maambukizi zaidi.
        - madaktari wanaonya kwamba watu wanaolala kidogo mno wako zaidi katika hatari ya kupata maambukizi.
      not: wanaolala > nani wanalala @word-for-this-sense(-o-,nani) / anayelala / zinazolala @noun-class-agrees(watu)
    the-aside.1:
      say: S uamuzi=decision [ huo=that:hiyo ] , | X@aside-after-phrase lazima=must isemwe=say+PASSIVE+SUBJUNCTIVE , | V ulifanywa=make+PASSIVE | M haraka=quickly mno=too [ na=and ] bila=without mashauriano=consultation [ yoyote=any ] .
      also:
        - (X , S V M / S V M , X)
        - uamuzi huo, lazima isemwe, ulifanywa bila mashauriano yoyote na haraka mno.
        - huo uamuzi, lazima isemwe, ulifanywa haraka mno na bila mashauriano yoyote.
        - lazima isemwe, huo uamuzi ulifanywa haraka mno na bila mashauriano yoyote.
      not: isemwe > isemwa / ilisemwa / sema @verb-form-after(lazima,SUBJUNCTIVE)
    the-aside.2:
      say: S kaka=older-brother yangu=my , | L2 ambaye=RELATIVE@extra-information , | X2@aside-after-phrase kwa_taarifa_tu=incidentally , | V2 anachukia=abhor | O2 hotuba=speech ndefu=long , | V alizungumza=speak+PAST | T [ kwa=for-duration ] karibu=almost saa=hour mbili=two .
      clauses: 2=in-S
      also:
        - S , L2 V2 O2 , X2 , V T
        - (S , X2 , L2 V2 O2 , V T / X2 , S , L2 V2 O2 , V T)
        - kaka yangu, ambaye, kwa taarifa tu, anachukia hotuba ndefu, alizungumza kwa saa karibu mbili.
      not: ambaye > nani @word-for-this-sense(ambaye,nani) / ambayo / ambao @noun-class-agrees(kaka)
    the-aside.3:
      say: S barabara=road ya=of mlimani=mountain , | X@aside-after-phrase kama=as pengine=probably unavyokumbuka=remember+you , | V inajulikana=know:kujulikana>notoriously | Vb [ kwa=for:kwa ] kuwa=be | C hatari=treacherous | T katika=in majira_ya_baridi=winter .
      also:
        - (X , (T S-V-Vb-C) / S V Vb C T , X / T , S , X , V Vb C)
        - barabara ya mlimani, kama unavyokumbuka pengine, inajulikana kwa kuwa hatari katika majira ya baridi.
      not: unavyokumbuka > unayekumbuka / unachokumbuka / kukumbuka @fixed-pair(kama,-vyo-)
    the-aside.4:
      say: S kufanana=resemblance kwake=her na=with>to mama=mother yake=her , | X@aside-after-phrase [ wala=nor>and ] sitii_chumvi=exaggerate+not+i , | V kunastaajabisha=uncanny:kustaajabisha | M kweli=really .
      also: (S V M , X / S , X , M V / X , S V M)
    the-aside.5:
      say: S mbinu=method yetu=our , | X@aside-after-phrase kama=if [ kweli=really ] inaweza=can kuitwa=call-name+PASSIVE mbinu=method , | T mwanzoni=at-first | V ilikuwa=be+PAST | C ya_kubahatisha=haphazard kiasi=rather .
      also: (T S , X , V C / S , X , V C T / (T S) V C , X / S V C T , X)
    story.1:
      say: S Leo=leo | V alihofia=fear-verb+PAST | L2 kwamba=that-clause | S2 marafiki=friend+PLURAL | V3 waliokuwa=be+RELATIVE | C3 chanzo=origin:chanzo>inspire cha=of wahusika=character-story+PLURAL wake=his | V2 wangechukizwa=resent | E2 na=by:na taswira=portrait zao=their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S riwaya=novel hiyo=that:hiyo , | X@aside-after-phrase lazima=must tukiri=admit , | V ilieleza=describe+PAST | M kwa_kina=in-detail | O tabia=idiosyncrasy zao=their zote=all za_kipekee=idiosyncrasy+PART .
    story.3:
      say: V alifadhaika=consternation:kufadhaika+his | L2 pale=when-link:pale | S2 Bi._Novak=ms-novak , kielelezo=model-original cha=of malkia=queen wake=his mwenye_kiburi=haughty , | V2 alipoomba=ask-request | V2b kumwona=see+he .
    story.4:
      say: V ninafikiri=think+i | L2 kwamba=that-clause | S2 malkia=queen , | L3 ambaye=RELATIVE | S3 kila_mtu=everyone | V3 humwita=call-name | C3 mgumu=difficult , | V2 ndiye=be+EMPHASIS | C2 mhusika=character-story wako=your pekee=sole mwenye_busara=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T kisha=then , | M bila=without neno=word lolote=any la=of lawama=reproach , | V akamkabidhi=hand-verb+she+he | O orodha=list ya=of makosa=mistake+PLURAL arobaini=forty ya=of tahajia=spelling .
  questions:
    - Bi. Novak alimwonaje malkia? | Mwenye busara. | Mkatili. | Wa kuchosha.
    - Alimpa Leo nini? | Orodha ya makosa. | Barua kutoka kwa wakili wake. | Kitabu cha kusaini.

near-misses:
  title: Chupuchupu
  patterns:
    deciding-factor:
      name: Kutaja kilicholeta tofauti
      shape:
        - kama si C , S ange+V
        - isingekuwa C , S ange+V
      notes: were-it-not-with(kama_si) unreal-result-with(-nge-)
    on-the-verge:
      name: Jambo linalokaribia kabisa kutokea
      shape:
        - S anakaribia ku+Vb
        - nusura S V+e
      notes: on-the-verge-with(kukaribia) nearly-with(nusura) verb-form-after(nusura,SUBJUNCTIVE)
  sentences:
    deciding-factor.1:
      say: L2 kama=if | V2 si=be+not@were-it-not-with(kama_si) | C2 ruzuku=subsidy ya_kila_mwaka=annual , | S ukumbi_wa_maigizo=theater | V ungalifungwa=close+PASSIVE+CONDITIONAL | T zamani=long-ago .
      also: (S V T L2 V2 C2 / S , L2 V2 C2 , V T)
      not: ungalifungwa > ulifungwa / utafungwa / kufungwa @unreal-past-with(-ngali-)
    deciding-factor.2:
      say: L2 [ kama=if ] | V2 isingalikuwa=be+not+CONDITIONAL@were-it-not-with(isingalikuwa) | C2 nasaha=counsel zako=your za_busara=wise , | V ningalisaini=sign+i+CONDITIONAL | O mkataba=contract ule=that .
      also:
        - V O L2 V2 C2
        - kama isingalikuwa nasaha zako za busara, ningalisaini ule mkataba.
        - ningalisaini ule mkataba kama isingalikuwa nasaha zako za busara.
      not: ningalisaini > nilisaini / nitasaini / nimesaini @unreal-past-with(-ngali-)
    deciding-factor.3:
      say: L2 kama=if | V2 si=be+not@were-it-not-with(kama_si) | C2 taabu=drudgery:taabu ya_kila_siku=daily ya=of kuosha=wash vyombo=dishes , | S kazi=job yangu=my | V ingekuwa=be+CONDITIONAL | C nzuri=good>perfect kabisa=completely>perfect .
      also:
        - S V C L2 V2 C2
        - kama si taabu ya kuosha vyombo ya kila siku, kazi yangu ingekuwa nzuri kabisa.
    deciding-factor.4:
      say: L2 kama=if>without | V2 si=be+not>without@were-it-not-with(kama_si) | C2 wepesi=agility wa_ajabu=remarkable wa=of kipa=goalkeeper wetu=our , | V tungalishindwa=lose-game+we+CONDITIONAL | P [ katika=in ] fainali=final-match .
      also: V P L2 V2 C2
      not: kama si > kama hapana / ili si / kwamba si @were-it-not-with(kama_si)
    deciding-factor.5:
      say: L2 [ kama=if ] | V2 isingekuwa=be+not+CONDITIONAL@were-it-not-with(isingekuwa) | C2 haya=timidity yake=his , | S kila_mtu=everyone | V angejua=know+CONDITIONAL | O [ kuhusu=about ] kipawa=aptitude chake=his cha=of>for muziki=music .
      also: S V O L2 V2 C2
    on-the-verge.1:
      say: S kampuni=company | V ilikuwa=be+PAST | Vb inakaribia=about-to>verge@on-the-verge-with(kukaribia) | Vc kuporomoka=collapse-noun | L2 [ wakati=when-link ] | S2 mhisani=philanthropist | V2 alipolipa=pay+when-link | O2 madeni=debt+PLURAL yake=its .
      also: L2 S2 V2 O2 , S V Vb Vc
      not: kuporomoka > iliporomoka / inaporomoka / poromoka @verb-form-after(kukaribia,INFINITIVE)
    on-the-verge.2:
      say: T zamani=formerly | S mito=river+PLURAL hii=this | V ilifurika=teem+PAST | O samaki=fish | L2 ambao=RELATIVE | T2 sasa=now | V2 wanakaribia=about-to>verge@on-the-verge-with(kukaribia) | V2b kutoweka=extinction .
      clauses: 2=in-O
      also:
        - (T S) V O L2 (T2 V2-V2b)
        - zamani hii mito ilifurika samaki ambao sasa wanakaribia kutoweka.
        - (T S) V O L2 V2 T2 V2b
        - hii mito zamani ilifurika samaki ambao sasa wanakaribia kutoweka.
    on-the-verge.3:
      say: V nilikuwa=be+i+PAST | C karibu=almost>verge@on-the-verge-with(karibu) | Vb kumkemea=rebuke | O msaidizi=assistant wangu=my | V2 nilipogundua=notice+i+when-link | O2 kosa=mistake langu=my [ mwenyewe=own ] .
      also: V2 O2 , V C Vb O
    on-the-verge.4:
      say: T baada_ya=after miaka=year+PLURAL [ mingi=many ] ya=of makisio=conjecture , | S wanasayansi=scientist+PLURAL | V wanakaribia=about-to>verge@on-the-verge-with(kukaribia) | Vb kufumbua=unravel | O fumbo=mystery [ hilo=that:hiyo ] .
      also:
        - (S V Vb O T / S , T , V Vb O)
        - baada ya miaka mingi ya makisio, wanasayansi wanakaribia kufumbua hilo fumbo.
      not: wanakaribia kufumbua > wanakaribisha kufumbua @word-for-this-sense(kukaribia,kukaribisha) / wanakaribia wanafumbua / wanakaribia fumbua @verb-form-after(kukaribia,INFINITIVE)
    on-the-verge.5:
      say: V alifurahishwa=elated+she+PASSIVE | M [ sana=so-degree ] | E na=by:na habari=news [ hizo=that:hiyo ] | L2 kiasi=extent kwamba=that-clause | X2 nusura=almost:nusura>verge@nearly-with(nusura) | V2 atokwe=exit+PASSIVE+SUBJUNCTIVE>tear | O2 [ na=by:na ] machozi=tear+PLURAL .
      also: V E M L2 X2 V2 O2
      not: atokwe > atatokwa / anatokwa / tokwa @verb-form-after(nusura,SUBJUNCTIVE)
    story.1:
      say: S Tom=tom | V alikuwa=be+PAST | Vb anakaribia=about-to>verge | Vc kusinzia=fall-asleep | L2 wakati=when-link | S2 mbwa=dog wake=his | V2 alipoanza=begin | V2b kubweka=bark | M2 kwa_fujo=hysterically .
    story.2:
      say: V2 aliposhindwa=unable+when-link | V2b kumtuliza=calm-verb | O2 mnyama=animal huyo=that:hiyo , | V alimfuata=follow+he+it | M shingo_upande=reluctantly | P hadi=to:hadi mgahawani=restaurant .
    story.3:
      say: P jikoni=kitchen+in , | S taulo=towel iliyobabuka=singe juu_ya=on jiko=stove la_moto=hot | V ilikuwa=be+PAST | Vb inakaribia=about-to | Vc kushika_moto=catch-fire .
    story.4:
      say: L2 kama=if | V2 si=be+not | C2 mbwa=dog wake=his shujaa=heroic , | S Tom=tom | V angalipoteza=lose+CONDITIONAL | O kila_kitu=everything .
    story.5:
      say: L hata_hivyo=however , | S shujaa=hero-brave huyo=that:hiyo | V alikuwa=be+PAST | Vb amelipuuza=ignore | O jiko=stove , | V2 akilitazama=gaze | O2 jokofu=refrigerator | M2 kwa_hamu=wistfully .
  questions:
    - Ni nini kilichokuwa kinakaribia kushika moto? | Taulo. | Pazia. | Menyu.
    - Ni nini hasa kilichomvutia mbwa? | Jokofu. | Moshi. | Paka aliyekuwa nje.

economy:
  title: Iktisadi ya maneno
  patterns:
    leaving-out-repeats:
      name: Kuacha yanayojirudia
      shape: S V O , na S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Kurejelea kwa mpangilio
      shape:
        - -a kwanza … , na -a pili …
        - S na S V O na O , mtawalia
      notes: former-latter-with(-a_kwanza,-a_pili) respectively-with(mtawalia)
  sentences:
    leaving-out-repeats.1:
      say: S baadhi=some ya=of watu=people | V hupata=find+HABITUAL | O furaha=happiness | M katika=in kutenda_bila_kupanga=spontaneity , | L2 [ na=and ] | S2 wengine=other@repeat-left-out | M2@manner-after-subject katika=in ratiba=routine iliyopangwa=plan-verb+PASSIVE kwa_uangalifu=carefully .
      clauses: 2=main
      not: wengine > vingine / mengine / nyingine @noun-class-agrees(watu)
    leaving-out-repeats.2:
      say: S dada=younger-sister yangu=my mdogo=younger-sister+PART | V ana=have | O kipaji=knack cha=of>for sayansi=science , | L2 [ na=and ] | S2 mimi=i | O2 cha=of>for@repeat-left-out upishi=cooking .
      clauses: 2=main
      not: mimi cha > mimi vya / mimi ya / mimi la @noun-class-agrees(kipaji)
    leaving-out-repeats.3:
      say: S mhakiki=critic wa_kwanza=first | V aliiita=call-name+PAST | O riwaya=novel [ hiyo=that:hiyo ] | C ya_kishairi=lyrical , | S2 wa_pili=second@repeat-left-out | C2 ya_kihisia=sentimental , | L3 [ na=and ] | S3 wa_tatu=third | C3 ya_kuchosha=tedious .
      clauses: 2=main 3=main
    leaving-out-repeats.4:
      say: V tulitenga=allot+we+PAST | O saa=hour mbili=two | R kwa_ajili_ya=for>to wasilisho=presentation | L2 na=and | O2 dakika=minute@repeat-left-out kumi=ten tu=only | R2 kwa_ajili_ya=for>to maswali=question+PLURAL .
      clauses: 2=main
      also: (R V O L2 R2 O2 / V O R L2 R2 O2 / V O2 R2 L2 O R)
    leaving-out-repeats.5:
      say: V angeweza=can+she+CONDITIONAL | Vb kusingizia=feign | O ugonjwa=illness | L2 [ ili=so-that ] | V2 kuepuka=avoid | O2 mkutano=meeting , | L3 lakini=but | V3 aliamua=decide+she>choose+she | V3b kutofanya=do+not | M3 [ hivyo=thus:hivyo@stand-in-word(hivyo) ] .
      clauses: 3=main
      also:
        - L2 V2 O2 , V Vb O , L3 V3 V3b M3
        - angeweza kusingizia ugonjwa ili kuepuka mkutano, lakini hakufanya hivyo.
      not: kutofanya > hapana kufanya / hakufanya / sikufanya @negation-with(kuto-)
    former-and-latter.1:
      say: V nina=have+i | O paka=cat na=and mbwa=dog ; | S2 wa_kwanza=former-first@former-latter-with(wa_kwanza,wa_pili) | V2 [ ni=be ] | C2 mvivu=lazy | L3 [ na=and ] | S3 wa_pili=latter | V3 [ ni=be ] | C3 mchangamfu=energetic .
      clauses: 2=main 3=main
      also: nina mbwa na paka; wa kwanza ni mchangamfu na wa pili ni mvivu.
      not: wa_pili > wa_mbili @word-for-this-sense(pili,mbili) / cha_pili / la_pili @noun-class-agrees(mbwa)
    former-and-latter.2:
      say: S jengo=building kuu=main na=and jengo_la_nyongeza=annex | V yana=have | O vyumba=room+PLURAL ishirini=twenty na=and [ vyumba=room+PLURAL ] kumi_na_viwili=twelve , | M mtawalia=respectively@respectively-with(mtawalia) .
      also:
        - S , M , V O
        - jengo la nyongeza na jengo kuu yana vyumba kumi na viwili na vyumba ishirini, mtawalia.
      not: mtawalia > vitawalia / yatawalia / watawalia @word-never-changes(mtawalia)
    former-and-latter.3:
      say: V2 nikilazimika=must:kulazimika+i+if | V2b kuchagua=choose | M2 kati_ya=between sifa_za_uongo=flattery na=and ukosoaji=criticism wa_wazi=candid , | V ninapendelea=prefer+i | O [ hilo=that:hiyo ] la_pili=latter@former-latter-with(la_kwanza,la_pili) .
    former-and-latter.4:
      say: S mwana=son wao=their [ wa_kiume=son+PART ] na=and binti=daughter yao=their | V wanasoma=study | O zoolojia=zoology na=and anthropolojia=anthropology , | M mtawalia=respectively@respectively-with(mtawalia) .
      also:
        - S , M , V O
        - binti yao na mwana wao wa kiume wanasoma anthropolojia na zoolojia, mtawalia.
    former-and-latter.5:
      say: V tulifikiria=consider+we+PAST | O mbao=wood na=and [ pia=also>both ] chuma_cha_pua=steel , | L2 lakini=but | S2 [ hicho=that:hiyo ] cha_pili=latter@former-latter-with(cha_kwanza,cha_pili) tu=only | V2 ndicho=be+EMPHASIS | V2b kilichokuwa=be+PAST+RELATIVE | C2 imara=durable vya_kutosha=sufficiently .
      clauses: 2=main
      also: tulifikiria mbao na chuma cha pua pia, lakini hicho cha pili tu ndicho kilichokuwa imara vya kutosha.
      not: cha_pili > cha_mbili @word-for-this-sense(pili,mbili) / wa_pili / za_pili @noun-class-agrees(chuma)
    story.1:
      say: S Tom=tom na=and Omar=omar | V walishiriki=take-part+PAST | P katika=in shindano=contest la=of supu=soup , | S2 wa_kwanza=former-first | M2@manner-after-subject kwa_kujiamini=confidently | L3 na=and | S3 wa_pili=latter | M3@manner-after-subject kimakosa=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V alileta=bring+PAST | O mkusanyiko=collection mkubwa_ajabu=formidable wa=of viungo=spice+PLURAL adimu=rare , | L2 naye=and+he | S2 Omar=omar | O2 kitunguu=onion kimoja=one>sole tu=only .
      clauses: 2=main
    story.3:
      say: M kwa=to mshangao=amazement wa=of wote=all>everyone , | S mpishi=cook-noun na=and mwalimu=teacher | V walishika=hold>finish-rank | O nafasi=place:nafasi ya_pili=second na=and ya_kwanza=first , | Mb mtawalia=respectively .
    story.4:
      say: S Omar=omar | V alipigwa_na_butwaa=aghast | V2 alipogundua=discover+when-link | L3 kwamba=that-clause | V3 alikuwa=be+he+PAST | V3b amewapelekea=take-somewhere>carry | R3 majaji=judge-contest+PLURAL | O3 sufuria=pot ya_akiba=spare ya=of Tom=tom .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V alikubali=accept+PAST | M kiungwana=magnanimous | Vb kushindwa=lose-game | E na=by:na yeye=he mwenyewe=self , | L2 kwa_hiyo=so | V2 akabaki_na=keep:kubaki_na+he | O2 medali=medal , | L3 naye=and+he | S3 Omar=omar | O3 maua=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Kwa nini Omar alishinda? | Aliwasilisha supu ya Tom kimakosa. | Alitumia viungo adimu. | Majaji walipenda sana vitunguu.
    - Omar alibaki na nini? | Maua. | Medali. | Sufuria.

the-last-word:
  title: Neno la mwisho
  patterns:
    conceding-then-returning:
      name: Kukubali hoja, kisha kurudi kwenye yako
      shape: ni kweli kwamba S V , lakini S V
      notes: concede-return-with(ni_kweli,lakini)
    all-the-more:
      name: Sababu inayoongeza uzito
      shape: S V hata zaidi kwa kuwa S V
      notes: all-the-more-with(hata_zaidi) reason-with(kwa_kuwa)
  sentences:
    conceding-then-returning.1:
      say: X ni_kweli=admittedly@concede-return-with(ni_kweli,lakini) | S mbinu=method [ hiyo=that:hiyo ] | V imepitwa_na_wakati=outmoded , | L2 lakini=but | T2 bado=still | V2 inafanya_kazi=work-function+it | M2 vizuri=well | M2b kuliko=than nyingine=other yoyote=any .
      clauses: 2=main
      also:
        - S (X V) , L2 T2 V2 M2 M2b
        - ni kweli mbinu hiyo imepitwa na wakati, lakini bado inafanya kazi vizuri kuliko yoyote nyingine.
        - X S V , L2 V2 T2 M2 M2b
        - ni kweli hiyo mbinu imepitwa na wakati, lakini bado inafanya kazi vizuri kuliko nyingine yoyote.
      not: lakini > ili / wala / licha_ya @concede-return-with(ni_kweli,lakini)
    conceding-then-returning.2:
      say: V ni=be | C kweli=true@concede-return-with(ni_kweli,lakini) | L2 [ kwamba=that-clause ] | S2 kazi=task nyingi=many | V2 zinaweza=can | V2b kufanywa_kiotomatiki=automate+PASSIVE , | L3 lakini=but | S3 busara=judgment ya_binadamu=human | V3 inabaki=remain | V3b [ kuwa=be ] | C3 muhimu_zaidi=paramount .
      clauses: 2=S 3=main
    conceding-then-returning.3:
      say: V anaweza=can+he>may+he@concede-return-with(anaweza_kuwa,lakini) | Vb kuwa=be | C mtu_anayejitenga=recluse , | L2 lakini=but | V2 hajawahi=ever+not+he>never+he | V2b kukataa=refuse | V2c kumsaidia=help | O2 jirani=neighbor .
      clauses: 2=main
      not: lakini > ili / bila / licha_ya @concede-return-with(anaweza_kuwa,lakini)
    conceding-then-returning.4:
      say: V ninakubali=concede+i@concede-return-with(ninakubali,lakini) | L2 [ kwamba=that-clause ] | V2 ulikuwa=be+you+PAST | V2b umechoka=tired , | L3 lakini=but | S3 [ hilo=that:hiyo ] | V3 halihalalishi=excuse-verb+not | O3 kauli=remark zako=your za_dharau=disparaging .
      clauses: 2=O 3=main
    conceding-then-returning.5:
      say: X ni_kweli=admittedly>of-course@concede-return-with(ni_kweli,lakini) | V tulikuwa_na=have+we+PAST | O mashaka=qualm [ yetu=our ] , | L2 lakini=but | S2 ukweli=fact | V2 unabaki=remain | L3 kwamba=that-clause | S3 mpango=plan | V3 ulifanikiwa=succeed+PAST .
      clauses: 2=main 3=C2
      not: unabaki kwamba > unabaki ili / unabaki ambao @that-clause-with(kwamba) / kinabaki kwamba @noun-class-agrees(ukweli)
    all-the-more.1:
      say: S mafanikio=success yake=her | V ni=be | C ya_ajabu=remarkable | M [ hata=even>all-the-more ] zaidi=more>all-the-more@all-the-more-with(hata_zaidi) | L2 kwa_kuwa=because:kwa_kuwa | V2 hakuwa_na=have+not+she | O2 [ mtu=person>nobody ] wa=of kumwiga=emulate .
      also: L2 V2 O2 , S V C M
      not: hata zaidi > zaidi hata @word-before-word(hata,zaidi) / yote zaidi / hata kuliko @all-the-more-with(hata_zaidi)
    all-the-more.2:
      say: S ukimya=silence [ huo=that:hiyo ] | V ulitisha=unnerving:kutisha+PAST | M [ hata=even>all-the-more ] zaidi=more>all-the-more@all-the-more-with(hata_zaidi) | L2 kwa_kuwa=because:kwa_kuwa | S2 nyumba=house | V2 ilikuwa=be+PAST | V2b imejaa=full | O2 watoto=child+PLURAL .
      also:
        - L2 S2 V2 V2b O2 , S V M
        - huo ukimya ulitisha hata zaidi kwa kuwa nyumba ilikuwa imejaa watoto.
    all-the-more.3:
      say: V ninathamini=value-verb+i | O ziara=visit-noun yako=your | M [ hata=even>all-the-more ] zaidi=more>all-the-more@all-the-more-with(hata_zaidi) | L2 kwa_kuwa=because:kwa_kuwa | V2 una=have+you>be+you | O2 shughuli=busy nyingi=many [ sana=so-degree ] .
      also: (V M O L2 V2 O2 / L2 V2 O2 , V (O M))
      not: hata zaidi > zaidi hata @word-before-word(hata,zaidi) / zote zaidi / hata kuliko @all-the-more-with(hata_zaidi)
    all-the-more.4:
      say: S kosa=mistake [ hilo=that:hiyo ] | V ni=be | C la_kinaya=ironic | M [ hata=even>all-the-more ] zaidi=more>all-the-more@all-the-more-with(hata_zaidi) | L2 kwa_kuwa=because:kwa_kuwa | V2 linatokea=appear+it | P2 katika=in kitabu=book kinachohusu=about usahihi=accuracy .
      also:
        - L2 V2 P2 , S V C M
        - hilo kosa ni la kinaya hata zaidi kwa kuwa linatokea katika kitabu kinachohusu usahihi.
        - hilo ni kosa la kinaya hata zaidi kwa kuwa linatokea katika kitabu kinachohusu usahihi.
    all-the-more.5:
      say: V tunaihitaji=need+we | O maktaba=library hii=this | M [ hata=even>all-the-more ] zaidi=more>all-the-more@all-the-more-with(hata_zaidi) | L2 kwa_kuwa=because:kwa_kuwa | V2 hakuna=exist+none | S2@existing-thing-after-verb nyingine=other | P2 [ katika=in ] maeneo_ya_karibu=vicinity .
      also:
        - (V (O M) L2 (P2 V2-S2) / L2 (P2 V2-S2) , V (O M))
        - tunaihitaji hii maktaba hata zaidi kwa kuwa hakuna nyingine katika maeneo ya karibu.
      not: zaidi kwa_kuwa > zaidi ili / zaidi kwa_ajili_ya @reason-with(kwa_kuwa) / kuliko kwa_kuwa @all-the-more-with(hata_zaidi)
    story.1:
      say: T miaka=year+PLURAL kumi=ten baada_ya=after kufika=arrive mjini=town+in , | S Mia=mia | V aliwaalika=invite+PAST | O marafiki=friend+PLURAL zake=her wote=all | P kwenye=to:kwenye chakula_cha_jioni=dinner .
    story.2:
      say: X ni_kweli=admittedly | V nimewasubirisha=wait+i+you-plural+CAUSATIVE | T mara_nyingi=often , | L2 lakini=but | T2 usiku_huu=tonight:usiku_huu | V2 nimekuwa=be+i | C2 wa_kwanza=first kufika=arrive .
      clauses: 2=main
    story.3:
      say: S urafiki=friendship wenu=your:-enu | V ni=be | C wa_thamani=precious | M hata_zaidi=all-the-more | L2 kwa_kuwa=because:kwa_kuwa | V2 nilikuja=come+i | P2 hapa=here | M2 nikiwa=be>as mgeni=stranger .
    story.4:
      say: M kwa=by:kwa makubaliano=agreement:makubaliano ya_kimyakimya=tacit , | V hakuna=exist+none>nobody | S aliyetaja=mention+RELATIVE | L2 kwamba=that-clause | S2 Leo=leo | V2 alikuwa=be+PAST | V2b ameisogeza=set-clock:kusogeza | P2 mbele=ahead | O2 saa=watch-noun ya=of Mia=mia>her | M2 kwa=by:kwa saa=hour nzima=whole .
      clauses: 2=O
    story.5:
      say: X huenda=may | V hufiki=arrive+not+you | Tb kwa_wakati=on-time>punctual | T kila_mara=always:kila_mara , | Xb@aside-after-phrase mpendwa=dear Mia=mia , | L2 lakini=but | T2 daima=always | V2 umestahili=worth+you | V2b kusubiriwa=wait-noun+PASSIVE .
      clauses: 2=main
  questions:
    - Mia alikuwa akisherehekea nini? | Miaka kumi mjini. | Siku yake ya kuzaliwa. | Studio yake mpya.
    - Kwa nini alikuwa wa kwanza kufika? | Leo alikuwa ameisogeza mbele saa yake. | Alikuwa amepanda teksi. | Wengine walikuwa wamepotea.
