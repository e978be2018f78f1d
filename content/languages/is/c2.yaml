understatement:
  title: Vægt til orða tekið
  patterns:
    double-negative:
      name: Að játa með því að neita hinu gagnstæða
      shape:
        - S V ekki ó+C
        - S V ekki án …
      notes: double-negative negation-after-verb
      forms:
        - venjulegt → ekki óvenjulegt
        - mögulegur → ekki ómögulegur
    dry-irony:
      name: Að tala af þurri kaldhæðni
      shape:
        - S V varla C
        - S V ekki beinlínis C
        - S V allt annað en C
      notes: understatement-with(varla) understatement-with(ekki_beinlínis) far-from-with(allt_annað_en)
  sentences:
    double-negative.1:
      say: S það=PLACEHOLDER | V er=be | X ekki=not | C óvenjulegt=unusual@double-negative | L2 að=that-clause | S2 verð=price | V2 sveiflist=fluctuate+SUBJUNCTIVE | T2 á=at þessum=this árstíma=year+time .
      clauses: 2=Sb
      also:
        - T2 V S X C L2 S2 V2
        - (X V C L2 S2 V2 T2 / T2 V X C L2 S2 V2) ~S
      not: er ekki óvenjulegt > ekki er óvenjulegt / er óvenjulegt ekki @negation-before-denied / er ekki óvenjulegur @adjective-agrees
    double-negative.2:
      say: S tillaga=proposal þín=your | V er=be | X ekki=not | C án=without@double-negative kosta=merit+GENITIVE , | L2 en=but | S2 [ hún=she>it ] | V2 þarf=need | O2 raunhæfari=realistic+COMPARATIVE fjárhagsáætlun=budget .
      clauses: 2=main
      also: þín tillaga er ekki án kosta, en hún þarf raunhæfari fjárhagsáætlun.
      not: kosta > kostir / kostum / kosti @preposition-takes-case(án,GENITIVE)
    double-negative.3:
      say: S sátt=reconciliation milli=between fjölskyldnanna=family+PLURAL+DEFINITE tveggja=two | V er=be | X ekki=not | C ómöguleg=impossible@double-negative , | T jafnvel=even núna=now .
      also: (T V S X C / S V T X C)
      not: ekki ómöguleg > ómöguleg ekki @negation-before-denied / ekki ómögulegt / ekki ómögulegur @noun-gender(sátt,FEMININE)
    double-negative.4:
      say: S ég=i | V get=can | X ekki=not | Vb sagt=say+SUPINE | L2 að=that-clause | S2 ég=i | V2 sakni=nostalgia:sakna+SUBJUNCTIVE>feel+nostalgia | X2 ekki=not>none@double-negative | O2 námsáranna=student+year+PLURAL+DEFINITE+GENITIVE .
      clauses: 2=O
      also: (S V X / X V S) Vb L2 S2 V2 (X2 O2)
    double-negative.5:
      say: E okkur=we+DATIVE@experiencer-case(DATIVE) | V er=be | X ekki=not | C ókunnugt=unaware:ókunnugur@double-negative | M um=about>of áhættuna=risk+DEFINITE af=of svo=so-degree>such erfiðri=arduous ferð=journey .
      also: X V E C M
    dry-irony.1:
      say: V2@infinitive-first að=INFINITIVE týna=lose | O2 þremur=three regnhlífum=umbrella+PLURAL | T2 á=on>in einni=one viku=week | V er=be | X varla=hardly-ironic@understatement-with(varla) | C sönnun=proof fyrir=for>of óbrigðulu=infallible minni=memory .
      clauses: 2=S
      not: er varla sönnun > varla er sönnun @verb-second / er varla sönnunar @complement-case(NOMINATIVE) / eru varla sönnun @verb-agrees
    dry-irony.2:
      say: S hótelið=hotel+DEFINITE okkar=our milli=between flugvallarins=airport+DEFINITE og=and hraðbrautarinnar=highway+DEFINITE | V var=be+PAST | C allt=everything>anything-but annað=other>anything-but@far-from-with(allt_annað_en) en=than friðsælt=tranquil .
      also: hótelið okkar milli hraðbrautarinnar og flugvallarins var allt annað en friðsælt.
      not: allt annað en > allt annar en / allt annað sem / annað allt en @fixed-expression(allt_annað_en)
    dry-irony.3:
      say: M miðað_við=judging-by skilaboðin=message+DEFINITE [ þín=your ] | V er=be | S það=PLACEHOLDER | X ekki=not beinlínis=exactly:beinlínis@understatement-with(ekki_beinlínis) | C þín=your sterkasta_hlið=strong-point:sterk_hlið+SUPERLATIVE | V2@infinitive-first að=INFINITIVE vera=be | C2 stuttorður=brevity:stuttorður .
      clauses: 2=Sb
      also:
        - S V X C V2 C2 , M
        - (M V X C V2 C2 / V2 C2 V X C , M) ~S
        - S V , M , X C V2 C2
    dry-irony.4:
      say: S tvær=two gulrætur=carrot+PLURAL og=and köld=cold kartafla=potato | V eru=be | X varla=hardly-ironic@understatement-with(varla) | C ríkulegur=opulent kvöldmatur=dinner .
      also:
        - X V S C
        - köld kartafla og tvær gulrætur eru varla ríkulegur kvöldmatur.
      not: varla ríkulegur > varla ríkulegar / varla ríkulegt @adjective-agrees / ríkulegur varla @adverb-after-verb
    dry-irony.5:
      say: S útskýring=explanation hennar=her , | Cb@aside-after-phrase full=full af=of tæknilegu=technical fagmáli=jargon , | V var=be+PAST | C allt_annað_en=anything-but@far-from-with(allt_annað_en) gagnleg=helpful | R fyrir=for>to byrjanda=beginner .
      also: R V S , Cb , C
    story.1:
      say: T eftir=after margra=many klukkutíma=hour+PLURAL nostur=painstaking:nostur>painstaking+work-noun | V færði=bring:færa+PAST>serve | S Ómar=omar | R Söru=sara | O kolsvarta=completely+black:kolsvartur afmælisköku=birthday+cake .
    story.2:
      say: S hún=she>it | V er=be | X varla=hardly-ironic | C meistaraverk=masterpiece , | L2 en=but | S2 miðjan=middle+DEFINITE | V2 er=be | X2 ekki=not | C2 alveg=entirely bragðlaus=without+flavor .
      clauses: 2=main
    story.3:
      say: M sármóðgaður=indignant:sármóðgaður | V reyndi=try+PAST | S Ómar=omar | Vb að=INFINITIVE skera=cut | O sneið=slice | L2 og=and | S2 hnífurinn=knife+DEFINITE | V2 brotnaði=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T þá=then | V kom=arrive+PAST | S Tom=tom | M með=with óaðfinnanlega=impeccable köku=cake | L2 sem=RELATIVE | S2 Sara=sara | V2 hafði=AUXILIARY+PAST | V2b pantað=order+SUPINE | T2 viku=week áður=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T eftir=after tíu=ten ára=year+PLURAL+GENITIVE hjónaband=marriage , | Xb@aside-after-phrase elskan=dear:elskan mín=my , | V var=be+PAST | S þessi=this hörmung=calamity | X ekki=not | C með_öllu=wholly óvænt=unexpected .
  questions:
    - Hvað gerðist þegar Ómar reyndi að skera sneið? | Hnífurinn brotnaði. | Diskurinn datt. | Hann meiddi sig á fingri.
    - Af hverju kom Tom með köku? | Sara hafði pantað hana. | Ómar hafði beðið um hjálp. | Hún gekk af á veitingastaðnum.

speeches:
  title: Ræður
  patterns:
    rhetorical-question:
      name: Að spyrja án þess að vænta svars
      shape:
        - hver V aldrei … ?
        - hvernig gæti S Vb … ?
        - V S virkilega að … ?
      notes: rhetorical-question verb-after-question-word
    balanced-opposites:
      name: Að tefla saman andstæðum
      shape:
        - S V … en S V …
        - S V ekki … heldur …
      notes: parallel-halves contrast-with(en) fixed-pair(ekki,heldur)
  sentences:
    rhetorical-question.1:
      say: S hvert=who@rhetorical-question okkar=we+GENITIVE>among+we | V hefur=AUXILIARY | T aldrei=never | Vb fallið=succumb+SUPINE | O fyrir=for>to þeirri=that freistingu=temptation | V2@infinitive-first að=INFINITIVE fresta=postpone | O2 erfiðu=difficult verkefni=task ?
      clauses: 2=in-O
      not: hefur aldrei fallið > hefur fallið aldrei @frequency-before-verb / hefur aldrei falla @verb-form-after(hafa,SUPINE) / höfum aldrei fallið @verb-agrees
    rhetorical-question.2:
      say: O hvað=what@rhetorical-question | V munu=FUTURE | S komandi_kynslóðir=posterity | Vb halda=think | M um=about okkur=we | L2 ef=if | S2 við=we | V2 sólundum=squander | O2 öllu=everything | L3 sem=RELATIVE | S3 við=we | V3 höfum=AUXILIARY | V3b erft=inherit+SUPINE ?
      clauses: 3=in-O2
      also: L2 S2 V2 O2 L3 S3 V3 V3b , O V S Vb M
      not: munu komandi_kynslóðir halda > komandi_kynslóðir munu halda @verb-after-question-word / mun komandi_kynslóðir halda @verb-agrees / munu komandi_kynslóðir að halda @plain-verb-with(munu)
    rhetorical-question.3:
      say: S hvaða=which>what@rhetorical-question gagn=use-benefit | V er=be | M að=of:að miklum=great-degree hæfileikum=talent+PLURAL | Mb án=without þrautseigju=tenacity | L2 til_að=so-that | V2 klára=finish | O2 verkið=work-noun:verk+DEFINITE ?
      also: Mb L2 V2 O2 , S V M
    rhetorical-question.4:
      say: M hvernig=how@rhetorical-question | V gæti=can+SUBJUNCTIVE | S ég=i | Vb látið=let:láta+SUPINE>condone | O svo=so-degree>such kaldranalega=callous:kaldranalegur hegðun=behavior | Vc viðgangast=condone+PART | L2 og=and | X2 samt=nevertheless | V2@verb-after-linker kallað=call-name+SUPINE | O2 mig=i>self | C2 lækni=doctor ?
      clauses: 2=main
      also: M V S Vb (O Vc) L2 (X2 V2 O2 / V2 O2 X2) C2
      not: gæti ég látið > ég gæti látið @verb-after-question-word / gæti ég láta @verb-form-after(geta,SUPINE) / gætir ég látið @verb-agrees
    rhetorical-question.5:
      say: V trúið=believe | S þið=you-plural | Ob [ því=it ] | X virkilega=really@rhetorical-question | L2 að=that-clause | S2 hreint=clean vatn=water | V2 sé=be+SUBJUNCTIVE | X2 bara=only:bara | C2 eins_og=like-similar hver=every>any önnur=other söluvara=commodity ?
      clauses: 2=O
      also: trúið þið því virkilega að hreint vatn sé bara söluvara eins og hver önnur?
    balanced-opposites.1:
      say: S traust=trust-noun | V byggist=build+PASSIVE [ upp=up ] | T á=on>during mörgum=many árum=year+PLURAL | L2 en=but@parallel-halves | V2 glatast=lose:glatast | T2 á=on>in [ fáeinum=a-few:fáeinir ] sekúndum=second-time+PLURAL .
      clauses: 2=main
      not: en glatast > heldur glatast @word-for-this-sense(en,heldur) / en glatar @transitive-pair(glatast,glata) / en glatað @form-needed(PRESENT)
    balanced-opposites.2:
      say: S frægðin=fame+DEFINITE | V er=be | C hávær=loud og=and hverful=ephemeral | L2 en=whereas@parallel-halves | S2 sönn=genuine vinátta=friendship | V2 [ er=be ] | C2 hljóðlát=quiet:hljóðlátur og=and varanleg=lasting .
      clauses: 2=main
      also:
        - S2 V C2 L2 S V2 C
        - frægðin er hverful og hávær en sönn vinátta er varanleg og hljóðlát.
        - frægðin er hverful og hávær en sönn vinátta er hljóðlát og varanleg.
        - frægðin er hávær og hverful en sönn vinátta er varanleg og hljóðlát.
    balanced-opposites.3:
      say: S við=we | V erum=be | X ekki=not | Vb komin=come+PARTICIPLE | L2 til_að=so-that | V2 harma=lament | O2 fortíðina=past-noun+DEFINITE | L3 heldur=but-rather@fixed-pair(ekki,heldur) [ til_að=so-that ] | V3 búa=prepare:búa_sig_undir okkur=REFLEXIVE | O3 undir=under>for framtíðina=future+DEFINITE .
      also: (S V Vb X / X V S Vb) L2 V2 O2 L3 V3 O3
      not: heldur > sem / né / eða @fixed-pair(ekki,heldur)
    balanced-opposites.4:
      say: M í=in einveru=solitude@parallel-halves | V lærði=learn+PAST | S ég=i | Vb að=INFINITIVE skilja=understand | O sjálfan=self mig=i | L2 og=and | M2 í=in félagsskap=companionship | V2 [ lærði=learn+PAST | S2 ég=i ] | V2b að=INFINITIVE skilja=understand | O2 aðra=other .
      clauses: 2=main
      also:
        - S V Vb O M L2 S2 V2 V2b O2 M2
        - í einveru lærði ég að skilja mig sjálfan og í félagsskap lærði ég að skilja aðra.
        - (S V Vb O M L2 O2 M2 / M V S Vb O L2 M2 O2) ~V2b
        - S V Vb O M L2 M2 V2 S2 V2b O2
        - S V M Vb O L2 S2 V2 M2 V2b O2
      not: einveru lærði ég > einveru ég lærði @verb-second / einvera lærði ég @preposition-takes-case(í,DATIVE) / einveru lærðir ég @verb-agrees
    balanced-opposites.5:
      say: M með=with hverjum=every nýjum=new vini=friend | V minnka=diminish@parallel-halves | S sorgir=sorrow+PLURAL okkar=our | L2 og=and | S2 gleðin=joy+DEFINITE | V2 margfaldast=multiply .
      clauses: 2=main
      also: (S V L2 S2 V2 M / S V M L2 S2 V2 / M V2 S2 L2 S V)
    story.1:
      say: S bærinn=town+DEFINITE | V ætlaði=plan-verb+PAST | Vb að=INFINITIVE rífa=demolish | O gömlu=old , niðurníddu=derelict brúna=bridge+DEFINITE , | L2 svo_að=so | S2 herra_Silva=mr-silva | V2 stóð_upp=stand-up+PAST | L3 til_að=so-that | V3 taka_til_máls=speak:taka_til_máls .
      clauses: 3=under-2
    story.2:
      say: S hvert=who>which ykkar=you-plural+GENITIVE | V lærði=learn+PAST | X ekki=not | Vb að=INFINITIVE veiða=fish-verb | P af=from:af þessari=this>that brú=bridge | T sem=as barn=child ?
    story.3:
      say: S hún=she>it | V studdi=support+PAST | O okkur=we | T í=in æsku=youth okkar=our | L2 og=and | S2 við=we | V2 verðum=must | V2b að=INFINITIVE styðja=support | O2 hana=she>it | T2 í=in elli=old-age hennar=her>its .
      clauses: 2=main
    story.4:
      say: T eftir=after dynjandi=resounding lófatak=applause | V spurði=ask+PAST | S einhver=someone | O2 hversu=how:hversu>how-long langan=long tíma=time | V2@verb-after-opener tæki=take-time+PAST+SUBJUNCTIVE | V2b að=INFINITIVE skipuleggja=plan-verb:skipuleggja | O2b viðgerðirnar=repair-noun+PLURAL+DEFINITE .
      clauses: 2=O
    story.5:
      say: S herra_Silva=mr-silva | V tók=take+PAST | P upp=up úr=from:úr töskunni=bag+DEFINITE | O nákvæmar=meticulous teikningar=technical-drawing+PLURAL | L2 sem=RELATIVE | S2 hann=he | V2 hafði=AUXILIARY+PAST | V2b klárað=finish+SUPINE | T2 tuttugu=twenty árum=year+PLURAL áður=earlier .
      clauses: 2=in-O
  questions:
    - Hvað minnti herra Silva áheyrendur á? | Þegar þeir lærðu að veiða. | Þegar þeir gengu í skólann. | Mikið flóð.
    - Hvað var í töskunni hans? | Teikningar fyrir viðgerðirnar. | Myndir af konunni hans. | Steinn úr brúnni.

contracts:
  title: Samningar
  patterns:
    rights-and-duties:
      name: Að tilgreina réttindi og skyldur
      shape:
        - S á rétt á að Vb …
        - E er skylt að Vb …
        - E ber að Vb …
      notes: formal-right-with(eiga_rétt_á) formal-duty-with(er_skylt) formal-duty-with(ber) experiencer-case(DATIVE)
      forms:
        - leigjandi má → leigjanda er heimilt
        - við verðum → okkur ber
    remote-condition:
      name: Að gera ráð fyrir ólíklegu tilviki
      shape: V S … V S …
      notes: verb-first-in-condition form-needed(SUBJUNCTIVE) verb-first-after-clause
      forms:
        - ef vafi vaknar → vakni vafi
        - ef þú greiðir ekki → greiðir þú ekki
        - ef þau hættu við → hættu þau við
  sentences:
    rights-and-duties.1:
      say: E leigjanda=tenant+DATIVE | V er=be | C heimilt=entitled:heimill@formal-right-with(er_heimilt) | Vb að=INFINITIVE nota=use | O garðinn=garden+DEFINITE | L2 og=and | V2 [ er=be ] | C2 skylt=obliged@formal-duty-with(er_skylt) | V2b að=INFINITIVE halda=maintain | O2 honum=he>it | V2c við=maintain+PART .
      clauses: 2=main
      also: C V E Vb O L2 V2 C2 V2b O2 V2c
      not: leigjanda er heimilt > leigjandi er heimilt / leigjandann er heimilt @experiencer-case(DATIVE) / leigjanda er heimill @word-never-changes(heimilt)
    rights-and-duties.2:
      say: E öllum=all starfsmönnum=employee+PLURAL+DATIVE | V er=be | C skylt=obliged>require@formal-duty-with(er_skylt) | Vb að=INFINITIVE fylgja=adhere | O ströngum=stringent öryggisreglum=safety+rule+PLURAL rannsóknarstofunnar=laboratory+DEFINITE+GENITIVE .
      also:
        - C V E Vb O
        - starfsmönnum er öllum skylt að fylgja ströngum öryggisreglum rannsóknarstofunnar.
      not: er skylt að > eru skylt að / er skyldir að @word-never-changes(er_skylt) / er skylt @word-needed(að)
    rights-and-duties.3:
      say: S samningurinn=contract+DEFINITE | V kveður_á_um=stipulate | L2 að=that-clause | E2 okkur=we+DATIVE | V2 beri=must:bera+SUBJUNCTIVE@formal-duty-with(ber) | V2b að=INFINITIVE greiða=pay:greiða | O2 hvern=every reikning=invoice | T2 innan=within þrjátíu=thirty daga=day+PLURAL .
      clauses: 2=O
      not: okkur beri > við beri / okkar beri @experiencer-case(DATIVE) / okkur berum @word-never-changes(beri)
    rights-and-duties.4:
      say: M sem=as eini=sole erfinginn=beneficiary+DEFINITE | V átt=have | S þú=you | Ob rétt=right-entitlement@formal-right-with(eiga_rétt_á) á=on | Vb að=INFINITIVE þiggja=accept | O arfinn=inheritance+DEFINITE | L2 eða=or | V2 hafna=reject>refuse | O2 honum=he>it .
      clauses: 2=main
      also: (S V M Ob Vb O L2 V2 O2 / S V Ob Vb O L2 V2 O2 M)
    rights-and-duties.5:
      say: S hver=every þátttakandi=participant | V á=have | O rétt=right-entitlement@formal-right-with(eiga_rétt_á) á=on>to nafnleynd=anonymity , | L2 sem=RELATIVE | E2 rannsakendum=researcher:rannsakandi+PLURAL+DATIVE | V2 ber=must:bera>have@formal-duty-with(ber) | S2 [ skylda=duty til=to ] | V2b að=INFINITIVE vernda=protect .
      clauses: 2=in-O
    remote-condition.1:
      say: V2@verb-first-in-condition uppfylli=fulfill+SUBJUNCTIVE+if@remote-condition-with(uppfylli) | S2 annar_hvor=either:annar_hvor>any aðili=party-contract | X2 ekki=not>fail-to | O2 samningsskyldur=contractual+obligation+PLURAL [ sínar=its:sinn ] | V fellur=end-verb:falla_úr_gildi | S samningurinn=agreement+DEFINITE | T tafarlaust=immediately:tafarlaust | Vb úr_gildi=end-verb:falla_úr_gildi+PART .
      also: (V2 S2 X2 O2 V S Vb T / S V (T Vb) V2 S2 X2 O2)
      not: uppfylli annar_hvor aðili > uppfyllir annar_hvor aðili / uppfylla annar_hvor aðili @form-needed(SUBJUNCTIVE) / annar_hvor aðili uppfylli @verb-first-in-condition
    remote-condition.2:
      say: V2@verb-first-in-condition endurgreiðir=repay+SUBJUNCTIVE+if@remote-condition-with(endurgreiðir) | S2 þú=you | X2 ekki=not>fail-to | O2 lánið=loan+DEFINITE | T2 á_réttum_tíma=on-time | V leggjast=accrue | S viðbótarvextir=additional+interest-money | P á=on [ það=it ] .
      also: (V2 S2 (X2 O2) T2 V (S P) / S V P V2 S2 (X2 O2) T2)
      not: leggjast viðbótarvextir > viðbótarvextir leggjast @verb-first-after-clause / leggst viðbótarvextir @verb-agrees / leggja viðbótarvextir @transitive-pair(leggjast,leggja)
    remote-condition.3:
      say: V2@verb-first-in-condition vilji=happen:vilja_til+SUBJUNCTIVE+if>case@remote-condition-with(vilji_svo_ólíklega_til) | M2 svo=so-degree ólíklega=unlikely+ADVERBIAL | V2b til=happen:vilja_til+PART | L3 að=that-clause | S3 ágreiningur=dispute | V3 rísi=arise:rísa+SUBJUNCTIVE | V mun=FUTURE | S óháður=independent sérfræðingur=expert | Vb miðla_málum=mediate .
      clauses: 3=S2
      also: S V Vb V2 M2 V2b L3 S3 V3
    remote-condition.4:
      say: V2@verb-first-in-condition vakni=arise+SUBJUNCTIVE+if@remote-condition-with(vakni) | S2 [ einhver=someone>any ] vafi=doubt-noun | M2 um=about uppruna=origin>authenticity málverksins=painting+DEFINITE+GENITIVE | V endurgreiðum=refund-verb | S við=we | O fullt=full>whole verð=price .
      also: S V O V2 S2 M2
      not: vakni > vaknar / vakna @form-needed(SUBJUNCTIVE) / veki @transitive-pair(vakna,vekja)
    remote-condition.5:
      say: L2 ef=if | S2 kaupendurnir=buyer+PLURAL+DEFINITE | V2 hættu=withdraw+PAST+SUBJUNCTIVE@remote-condition-with(hættu) | V2b við=withdraw+PART | O2 kaupin=sale:kaup+DEFINITE | V myndu=CONDITIONAL | S þeir=they | Vb tapa=forfeit | O innborguninni=deposit+DEFINITE | M endanlega=irrevocably .
      also:
        - (L2 S2 V2 V2b O2 V S (M Vb) O / S V (Vb O M / M Vb O) L2 S2 V2 V2b O2)
        - V2 S2 V2b O2 V S (Vb O M / M Vb O) ~L2
    story.1:
      say: L2 áður_en=before | S2 herra_Silva=mr-silva | V2 skildi=leave-behind+PAST | O2 köttinn=cat+DEFINITE sinn=his:sinn | V2b eftir=leave-behind+PART | P2 hjá=with:hjá Míu=mia | V rétti=hand-verb+PAST | S hann=he | R henni=she | O ítarlegan=detailed samning=contract .
    story.2:
      say: S kötturinn=cat+DEFINITE | V á=have>be | O rétt=right-entitlement>entitled á=on>to sófanum=sofa+DEFINITE | L2 og=and | E2 þér=you+DATIVE | V2 er=be | C2 skylt=obliged | V2b að=INFINITIVE bera_fram=serve | O2 morgunmat=breakfast | T2 klukkan=oclock fimm=five .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition vaknir=wake-up+SUBJUNCTIVE+if | S2 þú=you | X2 ekki=not>fail-to | V mun=FUTURE | S kötturinn=cat+DEFINITE | Vb tjá=express | O óánægju=grievance sína=its:sinn | M án=without tafar=delay .
    story.4:
      say: S Mía=mia | V hlýddi=obey+PAST | M samviskusamlega=diligently | L2 og=and | T2 í=for-duration>for heila=whole:heill viku=week | V2 var=be+PAST | S2 hún=she | T2b aldrei=never | C2 sein=late .
      clauses: 2=main
    story.5:
      say: L2 þegar=when-link | S2 herra_Silva=mr-silva | V2 kom_aftur=return+PAST | V grátbáðu=beg+PAST | S furðu_lostnir=astonished viðskiptavinir=client+PLURAL hennar=her | O hann=he | V3@infinitive-first að=INFINITIVE framlengja=prolong | O3 samninginn=contract+DEFINITE .
      clauses: 3=Ob
  questions:
    - Hvað bar Míu að gera samkvæmt samningnum? | Bera fram morgunmat klukkan fimm. | Vökva garðinn. | Hringja á hverju kvöldi.
    - Af hverju vildu viðskiptavinirnir að samningurinn gilti áfram? | Mía var loksins stundvís. | Mía hafði lækkað verðið. | Þeim fannst gaman að leika við köttinn.

research:
  title: Rannsóknir
  patterns:
    to-what-extent:
      name: Að segja að hve miklu leyti eitthvað er satt
      shape:
        - S V að hvaða marki S V …
        - S V C að því marki sem …
      notes: extent-with(að_hvaða_marki) extent-with(að_því_marki_sem) indirect-question-order
    denying-an-inference:
      name: Að hafna fljótfærnislegri ályktun
      shape:
        - S þýðir ekki að S V …
        - þótt S V … þýðir það ekki að S V …
      notes: deny-inference-with(þýðir_ekki_að) subjunctive-for-unreal
      forms:
        - hún er rétt → það þýðir ekki að hún sé rétt
        - það veldur → það þýðir ekki að það valdi
  sentences:
    to-what-extent.1:
      say: S rannsóknin=study-noun+DEFINITE | V kannar=examine | M2 að=to:að hvaða=which marki=extent@extent-with(að_hvaða_marki) | S2 svefnskortur=sleep-noun+lack-noun | V2 hefur=have:hafa>affect áhrif=affect+PART | O2 á=on vitsmunalega=cognitive getu=ability .
      clauses: 2=O
      not: að hvaða marki > að hvaða mark @preposition-takes-case(að,DATIVE) / til hvaða marki / að hvað marki @fixed-expression(að_hvaða_marki)
    to-what-extent.2:
      say: S við=we | V vitum=know | X ekki=not | T enn=yet | M2 að=to:að hvaða=which marki=extent@extent-with(að_hvaða_marki) | S2 hávaði=noise:hávaði | V2 torveldar=hinder | O2 samskipti=communication [ milli=between ] hvala=whale+PLURAL+GENITIVE .
      clauses: 2=O
      also: ((S V T X / T V S X) M2 S2 V2 O2 / M2 S2 V2 O2 V S (X T))
      not: hávaði torveldar > torveldar hávaði @indirect-question-order / hávaða torveldar @subject-case(NOMINATIVE) / hávaði torvelda @verb-agrees
    to-what-extent.3:
      say: S tilgáta=hypothesis | V er=be | X aðeins=only | C gagnleg=useful | M að=to:að því=that marki=extent@extent-with(að_því_marki_sem) | L2 sem=RELATIVE>that-clause | C2 hægt=possible:hægt>can | V2 er=be | V2b að=INFINITIVE prófa=test-verb | O2 hana=she>it .
      clauses: 2=in-M
      also: (S V (X C) M L2 (C2 V2) V2b O2 / X M L2 C2 V2 V2b O2 V S C)
    to-what-extent.4:
      say: S ég=i | V hafði=AUXILIARY+PAST | Vb vanmetið=underestimate+SUPINE | M2 hversu=how:hversu>degree@extent-with(hversu_mikið) mikið=much | S2 mínir=my [ eigin=own ] fordómar=preconception | V2 gætu=can+PAST+SUBJUNCTIVE | V2b skekkt=skew+SUPINE | O2 niðurstöðurnar=result+PLURAL+DEFINITE .
      clauses: 2=O
      also:
        - ég hafði vanmetið hversu mikið fordómar mínir gætu skekkt niðurstöðurnar.
        - ég hafði vanmetið hversu mikið eigin fordómar gætu skekkt niðurstöðurnar.
    to-what-extent.5:
      say: M að=to:að hvaða=which marki=extent@extent-with(að_hvaða_marki) | V veltur=depend | S nákvæmni=accuracy spánna=forecast:spá+PLURAL+DEFINITE+GENITIVE þinna=your | O á=on staðbundnum=local veðurgögnum=meteorological+data ?
      not: marki veltur > mark veltur @preposition-takes-case(að,DATIVE) / marki velta @verb-agrees / marki oltið @form-needed(PRESENT)
    denying-an-inference.1:
      say: S fylgni=correlation milli=between tveggja=two hluta=thing+PLURAL | V þýðir=mean@deny-inference-with(þýðir_ekki_að) | X ekki=not | L2 að=that-clause | S2 annar=other>one | V2 valdi=cause+SUBJUNCTIVE | O2 hinum=other:hinn .
      clauses: 2=O
      not: annar valdi hinum > valdi annar hinum @subject-before-verb / annar valda hinum @form-needed(SUBJUNCTIVE) / annar valdi hinn @verb-takes-case(valda,DATIVE)
    denying-an-inference.2:
      say: L2 þótt=although>because | S2 virtur=eminent prófessor=professor | V2 styðji=support+SUBJUNCTIVE | O2 kenningu=theory | V þýðir=mean@deny-inference-with(þýðir_ekki_að) | S það=it | X ekki=not | L3 að=that-clause | S3 hún=she>it | V3 sé=be+SUBJUNCTIVE | C3 rétt=correct .
      clauses: 3=O
      not: þýðir það ekki > það þýðir ekki @verb-first-after-clause / ekki þýðir það @negation-after-verb / þýða það ekki @verb-agrees
    denying-an-inference.3:
      say: S breytingin=change-noun+DEFINITE | V er=be | C næstum=almost ómerkjanleg=imperceptible , | L2 en=but | M2 af=from:af því=it | V2 leiðir=follow-logically@deny-inference-with(af_því_leiðir_ekki) | X2 ekki=not | L3 að=that-clause | S3 við=we | V3 getum=can+SUBJUNCTIVE | V3b hunsað=ignore+SUPINE | O3 hana=she>it .
      clauses: 2=main 3=S2
      also: S V C , L2 X2 V2 M2 L3 S3 V3 V3b O3
    denying-an-inference.4:
      say: L2 þótt=although | S2 þessir=this forngripir=artifact+PLURAL | V2 finnist=find+PASSIVE+SUBJUNCTIVE | P2 hér=here | V sannar=prove@deny-inference-with(sannar_ekki_að) | S það=it | X ekki=not | L3 að=that-clause | S3 þeir=they | V3 hafi=AUXILIARY+SUBJUNCTIVE | V3b verið=PASSIVE búnir_til=make+PARTICIPLE | P3 hér=here .
      clauses: 3=O
    denying-an-inference.5:
      say: X ekki=not | V@verb-second er=be | C hægt=possible:hægt>can+one-general | Vb að=INFINITIVE álykta=conclude@deny-inference-with(ekki_er_hægt_að_álykta) | M af=from:af svo=so-degree>such rýrum=meager gögnum=data>evidence | L2 að=that-clause | S2 þetta=this aukefni=food-additive | V2 sé=be+SUBJUNCTIVE | C2 skaðlaust=harmless .
      clauses: 2=O
      also: M V X C Vb L2 S2 V2 C2
      not: sé skaðlaust > vera skaðlaust @form-needed(SUBJUNCTIVE) / sért skaðlaust @verb-agrees / sé skaðlaus @adjective-agrees
    story.1:
      say: S Nína=nina | V var=be+PAST | Vb að=INFINITIVE mæla=measure | M2 að=to:að hvaða=which marki=extent | S2 litur=color | V2 hefur_áhrif_á=influence-verb | O2 hegðun=behavior býflugna=bee+PLURAL+GENITIVE .
      clauses: 2=O
    story.2:
      say: S niðurstöður=result+PLURAL hennar=her | V virtust=seem+PAST | C ótvíræðar=unequivocal , | L2 því_að=because:því_að | S2 næstum=almost allar=all>every býflugurnar=bee+PLURAL+DEFINITE | V2 flugu=fly+PAST | P2 að=to:að bláu=blue blómunum=flower+PLURAL+DEFINITE við=next-to girðingu=fence Söru=sara+GENITIVE .
    story.3:
      say: S það=it>fact | L2 að=that-clause | S2 þær=they | V2 safnist_saman=gather+SUBJUNCTIVE | P2 þar=there | V sannar=prove | X ekki=not | L3 að=that-clause | S3 þær=they | V3 vilji_frekar=prefer+SUBJUNCTIVE | O3 blátt=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: Vb@verbs-together í_ljós=turn-out+PART | V kom=turn-out+PAST | L2 að=that-clause | S2 litla=small dóttir=daughter Söru=sara+GENITIVE | V2 hafði=AUXILIARY+PAST | V2b gefið=give+SUPINE>serve | R2 býflugunum=bee+PLURAL+DEFINITE | O2 sykurvatn=sugar+water | M2 í_laumi=surreptitiously .
      clauses: 2=S
    story.5:
      say: S Nína=nina | V endurskoðaði=revise+PAST | O aðferðafræði=methodology sína=her:sinn | L2 og=and | V2 þakkaði=thank+PAST | O2 yngsta=young+SUPERLATIVE samstarfsmanni=colleague:samstarfsmaður sínum=her:sinn | P2 í=in birtu=publish:birta+PARTICIPLE greininni=article+DEFINITE .
      clauses: 2=main
  questions:
    - Af hverju söfnuðust býflugurnar saman við girðinguna? | Barn gaf þeim sykurvatn. | Þær vildu frekar blá blóm. | Þar var logn.
    - Hverjum þakkaði Nína í greininni? | Dóttur Söru. | Prófessornum sínum. | Herra Silva.

diplomacy:
  title: Háttvísi
  patterns:
    softened-disagreement:
      name: Að andmæla varlega
      shape:
        - ég velti fyrir mér hvort S V …
        - S V … , en ég er ekki viss um að S V …
      notes: soften-with(með_fullri_virðingu) soften-with(kannski) subjunctive-for-unreal
    tactful-refusal:
      name: Að hafna af háttvísi
      shape:
        - þótt S V … V S því miður …
        - S myndi gjarnan Vb … , en …
      notes: tactful-refusal-with(því_miður) verb-form-after(þótt,SUBJUNCTIVE) soften-with(helst_ekki)
  sentences:
    softened-disagreement.1:
      say: X með_fullri_virðingu=with-all-due-respect@soften-with(með_fullri_virðingu) | V velti=wonder | S ég=i | Ob [ því=it ] | Vb fyrir=wonder+PART mér=REFLEXIVE | L2 hvort=whether | S2 þessi=this aðferð=tactic | V2 gæti=may+SUBJUNCTIVE | V2b verið=be+SUPINE | C2 [ heldur=somewhat:heldur ] til_ógagns=counterproductive .
      clauses: 2=O
      also:
        - (X , S V Ob Vb L2 S2 V2 V2b C2 / S V Ob Vb , X , L2 S2 V2 V2b C2 / S V Ob Vb L2 S2 V2 V2b C2 , X)
        - með fullri virðingu velti ég því fyrir mér hvort þessi aðferð gæti heldur verið til ógagns.
      not: hvort þessi aðferð gæti > ef þessi aðferð gæti @word-for-this-sense(hvort,ef) / hvort gæti þessi aðferð @indirect-question-order / hvort þessi aðferð gætu @verb-agrees
    softened-disagreement.2:
      say: S ég=i | V skil=understand | O gremju=frustration þína=your , | L2 en=but | S2 [ ég=i ] | V2 er=be | X2 ekki=not | C2 viss=certain@soften-with(ekki_viss_um) um=about | L3 að=that-clause | S3 hann=he | V3 hafi=AUXILIARY+SUBJUNCTIVE | V3b gert=do+SUPINE>act | O3 þetta=this | M3 af=of>because-of illgirni=malice .
      clauses: 2=main 3=O2
      not: hafi gert > hefur gert / hafði gert @subjunctive-for-unreal / hafi gera @verb-form-after(hafa,SUPINE)
    softened-disagreement.3:
      say: S þú=you | V gætir=may+SUBJUNCTIVE@soften-with(gætir_vel) | X vel=well>quite-possibly | Vb haft=have:hafa+SUPINE>be | C rétt=correct>right-person fyrir=for þér=REFLEXIVE , | L2 en=but | V2 myndi=CONDITIONAL | S2 sáttfúsari=conciliatory+COMPARATIVE tónn=tone | X2 ekki=not | V2b hjálpa=help | O2 okkur=we | M2 meira=more ?
      clauses: 2=main
      also: S V X Vb C , L2 V2 X2 S2 V2b O2 M2
    softened-disagreement.4:
      say: S við=we | V lítum=look:líta>see | M aðeins=slightly@soften-with(aðeins) öðruvísi=differently | O á=at málið=matter+DEFINITE , | L2 þar_sem=because:þar_sem | S2 arðsemi=profitability | V2 er=be | X2 ekki=not | C2 eina=sole markmið=concern:markmið okkar=our .
      also:
        - (S V O M , L2 S2 V2 X2 C2 / L2 S2 V2 X2 C2 V S (M O))
        - við lítum aðeins öðruvísi á málið, þar sem arðsemi er ekki okkar eina markmið.
    softened-disagreement.5:
      say: X kannski=perhaps@soften-with(kannski) | V@verb-second skjátlast=mistaken:skjátlast | E@subject-after-verb-second mér=i+DATIVE , | L2 en=but | S2 þessar=this tölur=figure-number+PLURAL | V2 virðast=seem | X2 ekki=not | V2b renna_stoðum_undir=substantiate | O2 fullyrðingu=claim-noun þína=your .
      clauses: 2=main
      also: E V X , L2 S2 V2 X2 V2b O2
      not: mér > ég / mig / mín @experiencer-case(DATIVE)
    tactful-refusal.1:
      say: L2 þótt=although | S2 ég=i | V2 kunni_að_meta=appreciate+SUBJUNCTIVE | O2 rausnarlegt=generous boð=proposition þitt=your | V verð=must | S ég=i | X því_miður=unfortunately>regret@tactful-refusal-with(því_miður) | Vb að=INFINITIVE afþakka=decline .
      also: ((S V X / X V S) Vb , L2 S2 V2 O2 / L2 S2 V2 O2 V S Vb , X)
      not: verð ég því_miður > ég verð því_miður / því_miður ég verð @verb-first-after-clause / verður ég því_miður @verb-agrees
    tactful-refusal.2:
      say: S við=we | V hörmum=regret@tactful-refusal-with(hörmum) | L2 að=that-clause | S2 við=we | V2 höfum=have:hafa>be | X2 ekki=not | C2 tök_á=able:hafa_tök_á | V2b að=INFINITIVE styrkja=subsidize | O2 hátíðina=festival+DEFINITE ykkar=your:ykkar | T2 í=in>this ár=year .
      clauses: 2=O
      also: S V L2 T2 V2 S2 X2 C2 V2b O2
    tactful-refusal.3:
      say: S ég=i | V er=be | C snortin=touched | M af=by:af trausti=trust-noun ykkar=your:ykkar , | L2 en=but | S2 [ ég=i ] | V2 vil=want>prefer | X2 helst=rather:helst>prefer@soften-with(helst_ekki) ekki=not | V2b vera=be>act | C2 milliliður=intermediary .
      clauses: 2=main
      not: helst ekki vera > ekki helst vera @word-before-word(helst,ekki) / helst vera ekki @negation-before-denied / helst ekki að vera @plain-verb-with(vilja)
    tactful-refusal.4:
      say: S ég=i | V myndi=CONDITIONAL | X gjarnan=gladly | Vb ritstýra=edit | O safnritinu=anthology+DEFINITE , | L2 en=but | X2 því_miður=unfortunately@tactful-refusal-with(því_miður) | V2 er=be | S2 dagskráin=schedule+DEFINITE [ mín=my ] | C2 full=full .
      clauses: 2=main
      also: (S V X / X V S) Vb O , L2 (X2 V2 S2 C2 / S2 V2 (X2 C2))
    tactful-refusal.5:
      say: L2 þótt=although | S2 við=we | V2 séum=be+SUBJUNCTIVE | X2 ekki=not | C2 mótfallin=averse | M2 samstarfi=collaboration+DATIVE í=in framtíðinni=future+DEFINITE>future-adj | V getum=can | S við=we | Xb því_miður=unfortunately@tactful-refusal-with(því_miður) | X ekki=not | Vb samþykkt=agree-consent+SUPINE>accept | O þessa=this skilmála=terms .
      also: (S V Xb / Xb V S) X Vb O , L2 S2 V2 X2 C2 M2
      not: séum > erum / vorum @verb-form-after(þótt,SUBJUNCTIVE) / séu @verb-agrees
    story.1:
      say: S Ómar=omar , | L2 sem=RELATIVE | V2 taldi=consider-regard+PAST | O2 sig=self:sig | C2 gítarsnilling=guitar+virtuoso , | V bauðst=offer:bjóðast+PAST | Vb til=to að=INFINITIVE spila=play-music | P á=on>in veitingastað=restaurant Toms=tom+GENITIVE | T á=on hverju=every kvöldi=evening .
      clauses: 2=in-S
    story.2:
      say: L2 þótt=although | S2 ég=i | V2 meti=value-verb+SUBJUNCTIVE | O2 boð=offer-noun:boð þitt=your | M2 mikils=much | V gæti=can+SUBJUNCTIVE | S ég=i | X ekki=not | Vb svipt=deprive+SUPINE | O fjölskyldu=family þína=your | Ob félagsskap=companionship þínum=your .
    story.3:
      say: S það=it>that | V er=be | C hugulsamt=thoughtful af=of þér=you , | L2 en=but | X2 kannski=perhaps | V2 ofmetur=overestimate | S2 þú=you | O2 fórn=sacrifice okkar=our | M2 aðeins=slightly .
      clauses: 2=main
    story.4:
      say: S Tom=tom | V játaði=confess+PAST | T loksins=finally | L2 að=that-clause | S2 tregafull=melancholy lög=song+PLURAL Ómars=omar+GENITIVE | V2 hefðu=AUXILIARY+PAST+SUBJUNCTIVE | T2 einu_sinni=once | V2b grætt=cry:græta+CAUSATIVE+SUPINE | O2 tvo=two viðskiptavini=customer+PLURAL .
      clauses: 2=O
    story.5:
      say: T nú=now:nú | V spilar=play-music | S Ómar=omar | Tb aðeins=only við=at:við lokun=closing-time | L2 og=and | S2 gestirnir=guest+PLURAL+DEFINITE | V2 tínast_burt=disperse | T2 innan=within fárra=few mínútna=minute+PLURAL .
      clauses: 2=main
  questions:
    - Af hverju neitaði Tom í fyrstu? | Lög Ómars höfðu grætt viðskiptavini. | Ómar vildi fá of mikið borgað. | Veitingastaðurinn var of lítill.
    - Hvenær spilar Ómar núna? | Við lokun. | Í hádeginu. | Aðeins í afmælum.

literature:
  title: Bókmenntir
  patterns:
    setting-a-scene:
      name: Að draga upp sögusvið
      shape:
        - P V S
        - S V P og S V P
      notes: place-first subject-after-verb-second simple-form-for-progress
    foreshadowing:
      name: Að gefa í skyn hvað koma skal
      shape:
        - S átti eftir að Vb …
        - ekki grunaði E að …
      notes: foreshadow-with(átti_eftir_að) experiencer-case(ACCUSATIVE)
      forms: hann mundi → hann átti eftir að muna
  sentences:
    setting-a-scene.1:
      say: S vatnið=lake+DEFINITE | V glitraði=shimmer+PAST@simple-form-for-progress | P í=in tunglskininu=moonlight+DEFINITE | L2 og=and | S2 fjarlægur=distant klukknahljómur=bell:klukknahljómur | V2 bergmálaði=echo-verb+PAST | P2 um=through:um dalinn=valley+DEFINITE .
      clauses: 2=main
      also: (S V P / P V S) L2 (S2 V2 P2 / P2 V2 S2)
    setting-a-scene.2:
      say: P við=next-to>at enda=end aldingarðsins=orchard+DEFINITE+GENITIVE | V stóð=stand+PAST@verb-before-new-subject | S@new-subject-last kuldalegt=austere hús=house með=with hrörlegum=rickety tréstiga=wooden+staircase .
      also:
        - S V P
        - kuldalegt hús með hrörlegum tréstiga stóð við enda aldingarðsins.
      not: stóð kuldalegt hús > kuldalegt hús stóð @verb-second / stóðu kuldalegt hús @verb-agrees / stóð kuldalegur hús @noun-gender(hús,NEUTER)
    setting-a-scene.3:
      say: P úti=outside-adv@place-first | V geisaði=blow:geisa+PAST | S stormur=gale | L2 en=but>while | P2 inni=inside-adv | V2 hnipruðu=huddle+PAST | S2 ferðalangarnir=traveler+PLURAL+DEFINITE | V2b sig=REFLEXIVE saman=together>huddle | P2b í_kringum=around flöktandi=flicker+PARTICIPLE kerti=candle .
      clauses: 2=main
      also: (P V S / S V P) L2 (P2 V2 S2 V2b P2b / S2 V2 V2b P2 P2b)
      not: geisaði stormur > stormur geisaði @verb-second / geisuðu stormur @verb-agrees / geisaði storm @subject-case(NOMINATIVE)
    setting-a-scene.4:
      say: P hátt=high-adv>high@place-first yfir=over sofandi=sleep+PARTICIPLE bænum=town+DEFINITE | V sat=sit+PAST>perch | S einmana=lonely>solitary ugla=owl | Pb á=on skrautlegum=ornate járnsvölum=iron+balcony .
      also: (S V (Pb P) / Pb P V S / P , Pb , V S / Pb V S P)
      not: sat einmana ugla > einmana ugla sat @verb-second / sátu einmana ugla @verb-agrees / sat einmana uglu @subject-case(NOMINATIVE)
    setting-a-scene.5:
      say: S það=PLACEHOLDER>tide | V var=be+PAST@progressive-with(var_að) | Vb að=INFINITIVE fjara=ebb út=out>ebb | L2 og=and | S2 mannlaus=empty:mannlaus höfnin=harbor+DEFINITE | V2 angaði=smell+PAST | M2 af=of salti=salt .
      clauses: 2=main
      also: S2 V2 M2 L2 S V Vb
    foreshadowing.1:
      say: X ekki=not | V@verb-second grunaði=suspect+PAST>know | E@subject-after-verb-second hana=she+ACCUSATIVE | L2 að=that-clause | S2 þetta=this smáræði=trifle | V2 ætti_eftir=FUTURE+PAST+SUBJUNCTIVE@foreshadow-with(ætti_eftir_að) | V2b að=INFINITIVE breyta=change | O2 stefnunni=course-direction+DEFINITE í=in>of lífi=life hennar=her .
      clauses: 2=O
      also: E V X L2 S2 V2 V2b O2
      not: grunaði hana > grunaði hún / grunaði hennar @experiencer-case(ACCUSATIVE) / hana grunaði @verb-second
    foreshadowing.2:
      say: T [ mörgum=many ] árum=year+PLURAL síðar=later:síðar | V átti=FUTURE+PAST@foreshadow-with(átti_eftir_að) | S hann=he | Vb eftir=FUTURE+PART | Vc að=INFINITIVE minnast=remember:minnast | O óræðs=inscrutable bross=smile-noun+GENITIVE hennar=her | L2 og=and | V2 skilja=understand | T2 loksins=finally | O2 merkingu=meaning þess=its .
      clauses: 2=main
      also: (T V S Vb Vc O / S V T Vb Vc O / S V Vb Vc O T) L2 (V2 (T2 O2) / T2 V2 O2)
      not: átti hann eftir að > hann átti eftir að @verb-second / átti hann eftir @word-needed(að) / áttu hann eftir að @verb-agrees
    foreshadowing.3:
      say: E ekkert=nobody+ACCUSATIVE okkar=we+GENITIVE | V grunaði=suspect+PAST@foreshadow-with(ekkert_okkar_grunaði) | T þá=at-that-time | L2 að=that-clause | S2 milt=gentle regnið=rain:regn+DEFINITE | V2 boðaði=herald+PAST+SUBJUNCTIVE | O2 flóð=flood aldarinnar=century+DEFINITE+GENITIVE .
      clauses: 2=O
      also: T V E L2 S2 V2 O2
    foreshadowing.4:
      say: S þetta=this>it | V átti=FUTURE+PAST@foreshadow-with(átti_eftir_að) eftir=FUTURE+PART | Vb að=INFINITIVE verða=become>be | C síðasta=last sumarið=summer+DEFINITE þeirra=their saman=together | T fyrir=before:fyrir vinslit=rift fjölskyldnanna=family+PLURAL+DEFINITE+GENITIVE .
      not: eftir að verða > eftir verða @word-needed(að) / eftir að varð / eftir að orðið @form-needed(INFINITIVE)
    foreshadowing.5:
      say: S tíminn=time+DEFINITE | V átti=FUTURE+PAST@foreshadow-with(átti_eftir_að) | T að_lokum=eventually | Vb eftir=FUTURE+PART | Vc að=INFINITIVE veita=vindicate | R mér=i | O uppreisn_æru=vindicate+PART , | L2 en=but | T2 þetta=this>that kvöld=evening | V2 var=PASSIVE+PAST | S2 viðvörun=warning minni=my | V2b tekið=take+PARTICIPLE>receive | M2 með=with háði=derision .
      clauses: 2=main
      also: (S V T Vb Vc R O / T V S Vb Vc R O / S V Vb Vc R O T) , L2 (T2 V2 S2 V2b M2 / S2 V2 V2b M2 T2)
    story.1:
      say: S þoka=fog | V lá=lie+PAST | P yfir=over ánni=river+DEFINITE | L2 og=and | S2 umkomulaus=forlorn vera=figure-person | V2 sat=sit+PAST | L3 og=and | V3 beið=wait+PAST | O3 eftir=after>for síðasta=last strætó=bus .
      clauses: 2=main 3=main
    story.2:
      say: S þetta=this>it | V var=be+PAST | C Leó=leo , | L2 sem=RELATIVE | V2 velti_sér_upp_úr=brood+PAST | O2 skáldsögunni=novel+DEFINITE | L3 sem=RELATIVE | S3 níu=nine útgefendur=publisher+PLURAL | V3 höfðu=AUXILIARY+PAST | T3 þegar=already | V3b hafnað=reject+SUPINE .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S hann=he | V skildi=leave-behind+PAST | O handritið=manuscript+DEFINITE | Vb eftir=leave-behind+PART | P á=on bekknum=bench+DEFINITE , | M grunlaus=unaware:grunlaus>not+know um=about | L2 að=that-clause | S2 það=it | V2 ætti_eftir=FUTURE+PAST+SUBJUNCTIVE | V2b að=INFINITIVE koma_aftur=return | T2 innan=within viku=week .
      clauses: 2=in-M
    story.4:
      say: S strætóbílstjórinn=bus+driver+DEFINITE | V fann=find+PAST | O það=it , | V2 las=read+PAST | O2 það=it | T2 á_einni_nóttu=overnight | L3 og=and | V3 kom=hand-verb:koma_til+PAST | O3 því=it | R3 til=to dóttur=daughter sinnar=his:sinn , | L4 sem=RELATIVE | V4 var=be+PAST | C4 ritstjóri=editor .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S það=it | V kom_aftur=return+PAST | M ásamt=with:ásamt samningi=contract og=and miða=note frá=from bílstjóranum=driver+DEFINITE , | L2 sem=RELATIVE | V2 krafðist=demand+PAST | O2 framhalds=sequel+GENITIVE .
      clauses: 2=in-M
  questions:
    - Hvar skildi Leó handritið eftir? | Á bekk. | Í strætó. | Á bókasafninu.
    - Hver var ritstjórinn? | Dóttir bílstjórans. | Kona bílstjórans. | Vinkona Míu.

layers:
  title: Lag fyrir lag
  patterns:
    nested-clauses:
      name: Að fella eina hugsun inn í aðra
      shape: S V að S sem V … V …
      notes: nested-clauses that-clause-with(að) relative-with(sem)
    the-aside:
      name: Að skjóta inn athugasemd
      shape:
        - S V , … , C
        - S , sem … , V …
      notes: aside-after-phrase extra-information verb-second
  sentences:
    nested-clauses.1:
      say: E mig=i+ACCUSATIVE | V grunar=suspect | L2 að=that-clause | S2 maðurinn=man+DEFINITE | L3 sem=RELATIVE@nested-clauses | V3 seldi=sell+PAST | R3 okkur=we | O3 þessa=this fornu=antique klukku=clock | V2 hafi=AUXILIARY+SUBJUNCTIVE | V2b skáldað=fabricate+SUPINE | O2 alla=whole söguna=story+DEFINITE um=about>of uppruna=origin hennar=her>its .
      clauses: 2=O 3=in-S2
      not: að maðurinn sem > sem maðurinn sem @word-for-this-sense(að,sem) / að maðurinn hver @word-for-this-sense(sem,hver) / að manninn sem @subject-case(NOMINATIVE)
    nested-clauses.2:
      say: S safnvörðurinn=curator+DEFINITE | V viðurkenndi=admit+PAST | L2 að=that-clause | S2 vasinn=vase+DEFINITE | L3 sem=RELATIVE@nested-clauses | S3 safnið=museum+DEFINITE | V3 hafði=AUXILIARY+PAST | V3b keypt=buy+SUPINE | V2 væri=be+PAST+SUBJUNCTIVE | C2 eftirlíking=copy-imitation .
      clauses: 2=O 3=in-S2
      not: vasinn sem safnið > vasinn safnið @word-needed(sem) / vasann sem safnið @subject-case(NOMINATIVE) / vasinn hvern safnið @relative-with(sem)
    nested-clauses.3:
      say: V veistu=know+you | L2 hvort=whether | S2 bílstjórar=driver+PLURAL vörubílanna=truck+PLURAL+DEFINITE+GENITIVE | L3 sem=RELATIVE@nested-clauses | V3 rákust_á=collide+PAST | T3 í_gær=yesterday | V2 eru=be | T2 enn=still | P2 á=on>in sjúkrahúsi=hospital ?
      clauses: 2=O 3=in-S2
    nested-clauses.4:
      say: S ég=i | V er=be | C feginn=glad | L2 að=that-clause | S2 kaflinn=chapter+DEFINITE | L3 sem=RELATIVE@nested-clauses | S3 ritstjórinn=editor+DEFINITE [ minn=my ] | V3 taldi=consider-regard+PAST | C3 óþarfan=superfluous | V2 varð=become+PAST | C2 uppáhald=favorite:uppáhald lesenda=reader+PLURAL+GENITIVE .
      clauses: 2=O 3=in-S2
    nested-clauses.5:
      say: S læknar=doctor+PLURAL | V vara_við=warn | Ob [ því=it ] | L2 að=that-clause | S2 fólk=people | L3 sem=RELATIVE@nested-clauses | V3 sefur=sleep | M3 of=too lítið=little-amount | V2 sé=be+SUBJUNCTIVE | C2 útsettara=prone+COMPARATIVE | M2 fyrir=for>to sýkingum=infection+PLURAL .
      clauses: 2=O 3=in-S2
      not: sem sefur > sem sofa @verb-agrees / hver sefur @word-for-this-sense(sem,hver) / sefur @word-needed(sem)
    the-aside.1:
      say: S ákvörðunin=decision+DEFINITE | V var=PASSIVE+PAST , | X@aside-after-phrase það=it verður=must að=INFINITIVE segjast=say+PASSIVE@fixed-expression(það_verður_að_segjast) , | Vb tekin=take+PARTICIPLE>make | M of=too fljótt=quickly og=and án=without [ nokkurs=any ] samráðs=consultation .
      also:
        - (S , X , V Vb M / X , S V Vb M / S V Vb M , X / S V Vb , X , M)
      not: verður að segjast > verður segjast @word-needed(að) / verður að sagt / verða að segjast @fixed-expression(það_verður_að_segjast)
    the-aside.2:
      say: S eldri_bróðir=older-brother minn=my , | L2 sem=RELATIVE | V2 hefur=have:hafa>abhor | X2 vel_að_merkja=incidentally@extra-information | V2b andstyggð=abhor+PART | O2 á=on löngum=long ræðum=speech+PLURAL , | V talaði=speak+PAST | T í=for-duration>for næstum=almost tvo=two klukkutíma=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , L2 X2 V2 V2b O2 , V T
        - eldri bróðir minn, sem hefur vel að merkja andstyggð á löngum ræðum, talaði næstum í tvo klukkutíma.
        - eldri bróðir minn, sem vel að merkja hefur andstyggð á löngum ræðum, talaði næstum í tvo klukkutíma.
    the-aside.3:
      say: S fjallvegurinn=mountain+road+DEFINITE | V er=be , | L2 eins_og=as:eins_og@extra-information | S2 þú=you | V2 manst=remember | X2 líklega=probably , | C alræmdur=notoriously:alræmdur fyrir=for að=INFINITIVE vera=be varasamur=treacherous | T á=on>in veturna=winter+PLURAL+DEFINITE .
      also: (L2 S2 (V2 X2) V S C T / S V , L2 S2 X2 V2 , C T / S , L2 S2 (V2 X2) , V C T / S V C T , L2 S2 (V2 X2))
      not: þú manst > manst þú @subject-before-verb / þú man / þú muna @verb-agrees
    the-aside.4:
      say: S hún=she>her | V er=be , | L2 og=and@extra-information | S2 ég=i | V2 ýki=exaggerate | X2 ekki=not , | C [ hreint=really:hreint ] ótrúlega=uncanny+ADVERBIAL lík=resemblance:líkur | M móður=mother:móðir+DATIVE sinni=her:sinn .
      also: (S V C M , L2 S2 V2 X2 / S , L2 S2 V2 X2 , V C M)
    the-aside.5:
      say: S aðferð=method okkar=our , | L2 ef=if | C2 aðferð=method | V2 skyldi=should:skulu+SUBJUNCTIVE>can@fixed-expression(ef_…_skyldi_kalla) | V2b kalla=call-name , | V@verb-after-subject var=be+PAST | C frekar=rather handahófskennd=haphazard | T í_fyrstu=at-first .
      also: (S , L2 C2 V2 V2b , V T C / T V S , L2 C2 V2 V2b , C / S V (C T) , L2 C2 V2 V2b)
      not: skyldi kalla > skyldi að kalla @plain-verb-with(skyldi) / skyldi kallar @one-verb-changes / skyldu kalla @fixed-expression(ef_…_skyldi_kalla)
    story.1:
      say: S Leó=leo | V óttaðist=fear-verb+PAST | L2 að=that-clause | S2 vinirnir=friend+PLURAL+DEFINITE | L3 sem=RELATIVE | V3 voru=be+PAST | C3 fyrirmyndir=model-original+PLURAL>inspire persónanna=character-story+PLURAL+DEFINITE+GENITIVE | V2 myndu=CONDITIONAL | V2b taka=take>resent | O2 lýsingunum=portrait:lýsing+PLURAL+DEFINITE | M2 illa=resent+PART .
      clauses: 2=O 3=in-S2
    story.2:
      say: S skáldsagan=novel+DEFINITE | V lýsti=describe+PAST , | X@aside-after-phrase það=it verður=must að=INFINITIVE viðurkennast=admit+PASSIVE , | O allri=all sérvisku=idiosyncrasy þeirra=their | M í_smáatriðum=in-detail .
    story.3:
      say: M honum=he+DATIVE>his til=to skelfingar=consternation | V bað=ask-request+PAST | S frú_Novak=ms-novak , | Sb@aside-after-phrase fyrirmyndin=model-original+DEFINITE að=for:að drambsömu=haughty drottningunni=queen+DEFINITE , | Vb um=about að=INFINITIVE fá=get að=INFINITIVE hitta=meet>see | O hann=he .
    story.4:
      say: E mér=i+DATIVE | V finnst=think:finnast | S drottningin=queen+DEFINITE , | L2 sem=RELATIVE | S2 allir=everyone | V2 kalla=call-name | C2 erfiða=difficult , | Vb vera=be | C eina=sole skynsama=sensible persónan=character-story+DEFINITE þín=your .
      clauses: 2=in-S
    story.5:
      say: T síðan=then:síðan | V rétti=hand-verb+PAST | S hún=she | R honum=he , | M án=without nokkurs=any ásökunarorðs=reproach+word , | O lista=list yfir=over>of fjörutíu=forty stafsetningarvillur=spelling+mistake:villa+PLURAL .
  questions:
    - Hvað fannst frú Novak um drottninguna? | Hún var skynsöm. | Hún var grimm. | Hún var leiðinleg.
    - Hvað lét hún Leó fá? | Lista yfir villur. | Bréf frá lögfræðingi sínum. | Bók til að árita.

near-misses:
  title: Hurð skall nærri hælum
  patterns:
    deciding-factor:
      name: Að nefna það sem réð úrslitum
      shape:
        - ef ekki væri fyrir … V S …
        - án … hefði S Vb …
      notes: were-it-not-with(ef_ekki_væri_fyrir) subjunctive-for-unreal verb-first-after-clause
      forms: ef ekki væri fyrir → ef ekki hefði verið fyrir
    on-the-verge:
      name: Þegar litlu munar að eitthvað gerist
      shape:
        - S V á barmi …
        - S V við það að Vb …
      notes: on-the-verge-with(á_barmi) on-the-verge-with(við_það_að) preposition-takes-case(á_barmi,GENITIVE)
      forms:
        - hrun → á barmi hruns
        - leysa → við það að leysa
  sentences:
    deciding-factor.1:
      say: L2 ef=if | X2 ekki=not | V2@verb-after-negation væri=be+PAST+SUBJUNCTIVE@were-it-not-with(ef_ekki_væri_fyrir) | M2 fyrir=for árlega=annual styrkinn=subsidy+DEFINITE | V hefði=AUXILIARY+CONDITIONAL | S leikhúsinu=theater+DEFINITE+DATIVE | Vb verið=PASSIVE lokað=close+PARTICIPLE | T fyrir_löngu=long-ago .
      also:
        - (L2 X2 V2 M2 V S T Vb / S V (Vb T) L2 X2 V2 M2)
        - (V2 X2 M2 V S (Vb T) / S V (Vb T) V2 X2 M2) ~L2
      not: væri > var / er @subjunctive-for-unreal / sé @past-form-for-unreal
    deciding-factor.2:
      say: L2 ef=if | X2 ekki=not | V2@verb-after-negation hefði=AUXILIARY+PAST+SUBJUNCTIVE@were-it-not-with(ef_ekki_hefði_verið_fyrir) | V2b verið=be+SUPINE | M2 fyrir=for viturleg=wise ráð=counsel þín=your | V hefði=AUXILIARY+CONDITIONAL | S ég=i | Vb skrifað_undir=sign+SUPINE | O þennan=this>that samning=contract .
      also:
        - S V Vb O L2 X2 V2 V2b M2
        - (V2 X2 V2b M2 V S Vb O / S V Vb O V2 X2 V2b M2) ~L2
      not: hefði ég > ég hefði @verb-first-after-clause / hafði ég / hef ég @unreal-past-with(hefði)
    deciding-factor.3:
      say: L2 ef=if | X2 ekki=not | V2@verb-after-negation væri=be+PAST+SUBJUNCTIVE@were-it-not-with(ef_ekki_væri_fyrir) | M2 fyrir=for daglegt=daily stritið=drudgery+DEFINITE við=of:við uppvaskið=dishes:uppvask+DEFINITE>wash+dishes | V væri=be+PAST+SUBJUNCTIVE | S starfið=job+DEFINITE mitt=my | C fullkomið=perfect .
      also:
        - S V C L2 X2 V2 M2
        - (V2 X2 M2 V S C / S V C V2 X2 M2) ~L2
    deciding-factor.4:
      say: M án=without@were-it-not-with(án) einstakrar=remarkable:einstakur fimi=agility markvarðar=goalkeeper+GENITIVE okkar=our | V hefðum=AUXILIARY+CONDITIONAL | S við=we | Vb tapað=lose-game+SUPINE | O úrslitaleiknum=final-match+DEFINITE .
      also: S V Vb O M
      not: hefðum við > við hefðum @verb-second / höfðum við / höfum við @unreal-past-with(hefðum)
    deciding-factor.5:
      say: L2 ef=if | X2 ekki=not | V2@verb-after-negation væri=be+PAST+SUBJUNCTIVE@were-it-not-with(ef_ekki_væri_fyrir) | M2 fyrir=for feimni=timidity hans=his | V vissu=know+PAST+SUBJUNCTIVE | S allir=everyone | O af=of>about tónlistarhæfileikum=music+aptitude hans=his .
      also:
        - S V O L2 X2 V2 M2
        - (V2 X2 M2 V S O / S V O V2 X2 M2) ~L2
    on-the-verge.1:
      say: S fyrirtækið=company+DEFINITE | V var=be+PAST | C á=on barmi=verge@on-the-verge-with(á_barmi) hruns=collapse-noun+GENITIVE | L2 þegar=when-link | S2 mannvinur=philanthropist | V2 borgaði=pay+PAST | O2 skuldir=debt+PLURAL þess=its .
      also: L2 S2 V2 O2 V S C
      not: hruns > hrun / hruni @preposition-takes-case(á_barmi,GENITIVE) / af hruns @word-not-needed(af)
    on-the-verge.2:
      say: S þessar=this ár=river+PLURAL | V iðuðu=teem+PAST | T áður=formerly | M af=of>with fiskum=fish+PLURAL | L2 sem=RELATIVE | V2 eru=be | T2 nú=now:nú | C2 á=on barmi=verge@on-the-verge-with(á_barmi) útrýmingar=extinction+GENITIVE .
      clauses: 2=in-M
      also: (S V T / T V S) M L2 (V2 T2) C2
    on-the-verge.3:
      say: S ég=i | V var=be+PAST | C við_það=about-to>verge@on-the-verge-with(við_það_að) | Vb að=INFINITIVE ávíta=rebuke | O aðstoðarmann=assistant minn=my | L2 þegar=when-link | S2 ég=i | V2 tók_eftir=notice+PAST | O2 [ mínum=my ] eigin=own mistökum=mistake .
      also:
        - L2 S2 V2 O2 V S C Vb O
        - ég var við það að ávíta aðstoðarmann minn þegar ég tók eftir eigin mistökum mínum.
      not: að ávíta > ávíta @word-needed(að) / að ávítað / að ávítaði @form-needed(INFINITIVE)
    on-the-verge.4:
      say: T eftir=after margra=many ára=year+PLURAL+GENITIVE getgátur=conjecture+PLURAL | V eru=be | S vísindamenn=scientist+PLURAL | C við_það=about-to>verge@on-the-verge-with(við_það_að) | Vb að=INFINITIVE leysa=unravel | O ráðgátuna=mystery+DEFINITE .
      also: (S V C Vb O T / S V T C Vb O)
      not: eru vísindamenn við_það að > vísindamenn eru við_það að @verb-second / eru vísindamenn við_það @word-needed(að) / er vísindamenn við_það að @verb-agrees
    on-the-verge.5:
      say: S hún=she | V var=be+PAST | C svo=so-degree himinlifandi=elated | M yfir=over>by fréttunum=news+DEFINITE | L2 að=that-clause | S2 hún=she | V2 var=be+PAST | C2 gráti=tear:grátur+DATIVE næst=near:næst>verge@on-the-verge-with(gráti_næst) .
    story.1:
      say: S Tom=tom | V var=be+PAST | C við_það=about-to>verge | Vb að=INFINITIVE sofna=fall-asleep | L2 þegar=when-link | S2 hundurinn=dog+DEFINITE hans=his | V2 byrjaði=begin+PAST | V2b að=INFINITIVE gelta=bark | M2 tryllingslega=hysterically .
    story.2:
      say: S hann=he | V gat=can+PAST>unable | X ekki=not>unable | Vb róað=calm-verb+SUPINE | O dýrið=animal+DEFINITE | L2 og=and | V2 elti=follow+PAST | O2 það=it | M2 með_semingi=reluctantly | P2 á=on>to veitingastaðinn=restaurant+DEFINITE .
      clauses: 2=main
    story.3:
      say: P í=in eldhúsinu=kitchen+DEFINITE | V var=be+PAST | C við_það=about-to | Vb að=INFINITIVE kvikna=catch-fire | O í=in sviðnu=singe+PARTICIPLE viskustykki=towel:viskustykki á=on heitri=hot eldavélinni=stove+DEFINITE .
      notes: impersonal-no-subject
    story.4:
      say: L2 ef=if | X2 ekki=not | V2@verb-after-negation hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b verið=be+SUPINE | M2 fyrir=for hugprúða=heroic hundinn=dog+DEFINITE hans=his | V hefði=AUXILIARY+CONDITIONAL | S Tom=tom | Vb misst=lose:missa+SUPINE | O allt=everything .
    story.5:
      say: S hetjan=hero-brave+DEFINITE | V hafði=AUXILIARY+PAST | X hins_vegar=however | Vb hunsað=ignore+SUPINE | O eldavélina=stove+DEFINITE | L2 og=and | V2 horfði=gaze+PAST | M2 löngunaraugum=wistfully | O2 á=at ísskápinn=refrigerator+DEFINITE .
      clauses: 2=main
  questions:
    - Í hverju var við það að kvikna? | Viskustykki. | Gardínu. | Matseðli.
    - Hverju hafði hundurinn í raun áhuga á? | Ísskápnum. | Reyknum. | Ketti fyrir utan.

economy:
  title: Knappur stíll
  patterns:
    leaving-out-repeats:
      name: Að sleppa endurtekningum
      shape: S V O og S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Að vísa til baka í réttri röð
      shape:
        - sá fyrrnefndi … sá síðarnefndi …
        - … og … , í þeirri röð
      notes: former-latter-with(sá_fyrrnefndi,sá_síðarnefndi) respectively-with(í_þeirri_röð) definite-repeated
      forms: sá síðarnefndi, sú síðarnefnda, hið síðarnefnda
  sentences:
    leaving-out-repeats.1:
      say: S sumir=some:sumir>some+people | V finna=find | O hamingjuna=happiness+DEFINITE | P í=in hinu=DEFINITE óvænta=unexpected>spontaneity | L2 en=but>and | S2 aðrir=other@repeat-left-out | P2 í=in vandlega=carefully:vandlega skipulagðri=plan-verb:skipuleggja+PARTICIPLE rútínu=routine .
      clauses: 2=main
      not: aðrir > aðra / öðrum / annarra @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: S yngri_systir=younger-sister mín=my | V hefur=have:hafa | O hæfileika=knack | M í=in>for vísindum=science | L2 og=and | S2 ég=i@repeat-left-out | M2@manner-after-subject í=in>for matreiðslu=cooking .
      clauses: 2=main
      not: ég > mig / mér / minn @subject-case(NOMINATIVE)
    leaving-out-repeats.3:
      say: S fyrsti=first gagnrýnandinn=critic+DEFINITE | V kallaði=call-name+PAST | O skáldsöguna=novel+DEFINITE | C ljóðræna=lyrical , | S2 annar=second@repeat-left-out | C2 væmna=sentimental:væminn | L3 og=and | S3 [ sá=that ] þriðji=third | C3 leiðinlega=tedious .
      clauses: 2=main 3=main
      not: væmna > væminn / væmin / væmið @word-agrees-with(væmna,skáldsöguna)
    leaving-out-repeats.4:
      say: S við=we | V ætluðum=allot+PAST | O tvo=two klukkutíma=hour+PLURAL | M í=in>to kynninguna=presentation+DEFINITE | L2 og=and | O2@repeat-left-out aðeins=only tíu=ten mínútur=minute+PLURAL | M2 í=in>to spurningar=question+PLURAL .
      clauses: 2=main
      also: M V S O L2 (M2 O2)
    leaving-out-repeats.5:
      say: S hún=she | V hefði=AUXILIARY+CONDITIONAL | Vb getað=can+SUPINE | Vc gert=feign+SUPINE sér=REFLEXIVE upp=feign+PART | O veikindi=illness | L2 til_að=so-that | V2 forðast=avoid | O2 fundinn=meeting+DEFINITE | L3 en=but | V3 kaus=choose:kjósa+PAST | V3b að=INFINITIVE gera=do | O3 það=it@stand-in-word(það) | X3@negation-last ekki=not .
      clauses: 3=main
      also:
        - L2 V2 O2 V S Vb Vc O L3 V3 V3b O3 X3
        - S V Vb Vc O L2 V2 O2 L3 V3 O3 X3 ~V3b
    former-and-latter.1:
      say: S ég=i | V á=have | O kött=cat og=and hund=dog ; | S2 sá=that fyrrnefndi=former-first@former-latter-with(sá_fyrrnefndi,sá_síðarnefndi) | V2 er=be | C2 latur=lazy | L3 en=but>and | S3 sá=that síðarnefndi=latter | C3 fjörugur=energetic .
      clauses: 2=main 3=main
      also: ég á hund og kött; sá fyrrnefndi er fjörugur en sá síðarnefndi latur.
      not: sá fyrrnefndi > sá fyrrnefndur @definite-repeated / sú fyrrnefndi / það fyrrnefndi @noun-gender(köttur,MASCULINE)
    former-and-latter.2:
      say: P í=in aðalbyggingunni=main:aðal+building+DEFINITE og=and viðbyggingunni=annex+DEFINITE | V eru=be>have | S tuttugu=twenty og=and tólf=twelve herbergi=room+PLURAL , | M í_þeirri_röð=respectively@respectively-with(í_þeirri_röð) .
      also: (S V P , M / P V , M , S)
    former-and-latter.3:
      say: L2 ef=if | S2 ég=i | V2 verð=must | V2b að=INFINITIVE velja=choose | M2 milli=between smjaðurs=flattery og=and hreinskilinnar=candid gagnrýni=criticism | V kýs=choose:kjósa>prefer | S ég=i | O hið=DEFINITE síðarnefnda=latter@former-latter-with(hið_fyrrnefnda,hið_síðarnefnda) .
      also: S V O L2 S2 V2 V2b M2
      not: kýs ég hið síðarnefnda > ég kýs hið síðarnefnda @verb-first-after-clause / kýs ég hið síðarnefnt @definite-repeated / kýs ég hið síðarnefndi @adjective-agrees
    former-and-latter.4:
      say: S sonur=son þeirra=their og=and dóttir=daughter | V læra=study | O dýrafræði=zoology og=and mannfræði=anthropology , | M í_þeirri_röð=respectively@respectively-with(í_þeirri_röð) .
      also:
        - S V , M , O
        - sonur og dóttir þeirra læra dýrafræði og mannfræði, í þeirri röð.
        - dóttir þeirra og sonur læra mannfræði og dýrafræði, í þeirri röð.
    former-and-latter.5:
      say: S við=we | V íhuguðum=consider+PAST | O [ bæði=both ] timbur=wood og=and stál=steel , | L2 en=but | S2 aðeins=only hið=DEFINITE síðarnefnda=latter@former-latter-with(hið_fyrrnefnda,hið_síðarnefnda) | V2 var=be+PAST | C2 nægilega=sufficiently endingargott=durable .
      clauses: 2=main
      not: hið síðarnefnda > hið síðarnefnt @definite-repeated / hinn síðarnefnda / hin síðarnefnda @noun-gender(stál,NEUTER)
    story.1:
      say: S Tom=tom og=and Ómar=omar | V tóku_þátt=take-part+PAST | O í=in súpukeppninni=soup+contest+DEFINITE , | S2 sá=that fyrrnefndi=former-first | M2@manner-after-subject af_öryggi=confidently | L3 en=but>and | S3 sá=that síðarnefndi=latter | M3@manner-after-subject fyrir_mistök=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V kom_með=bring+PAST | O tilkomumikið=formidable safn=collection af=of sjaldgæfu=rare kryddi=spice | L2 en=but>and | S2 Ómar=omar | O2 með=with einn=one stakan=solitary>sole lauk=onion .
      clauses: 2=main
    story.3:
      say: M öllum=everyone+DATIVE til=to undrunar=amazement | V lentu=finish-rank+PAST | S kokkurinn=cook-noun+DEFINITE og=and kennarinn=teacher+DEFINITE | P í=in öðru=second og=and fyrsta=first sæti=seat>finish-rank , | Mb í_þeirri_röð=respectively .
    story.4:
      say: S Ómar=omar | V varð=become+PAST>be | C skelfingu_lostinn=aghast | L2 þegar=when-link | S2 hann=he | V2 uppgötvaði=discover+PAST | L3 að=that-clause | S3 hann=he | V3 hafði=AUXILIARY+PAST | V3b borið=carry+SUPINE | O3 varapott=spare+pot Toms=tom+GENITIVE | R3 til=to dómaranna=judge-contest+PLURAL+DEFINITE .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V tók=take+PAST>be | O því=it | M af=of göfuglyndi=magnanimous:göfuglyndi | V2@infinitive-first að=INFINITIVE tapa=lose-game | M2 fyrir=for>to sjálfum=self sér=REFLEXIVE , | L3 svo_að=so | S3 hann=he | V3 hélt=keep+PAST | O3 verðlaunapeningnum=medal+DEFINITE | L4 og=and | S4 Ómar=omar | O4 blómunum=flower+PLURAL+DEFINITE .
      clauses: 2=in-O 4=beside-3
  questions:
    - Af hverju vann Ómar? | Hann bar óvart fram súpu Toms. | Hann notaði sjaldgæft krydd. | Dómararnir voru hrifnir af lauk.
    - Hverju hélt Ómar? | Blómunum. | Verðlaunapeningnum. | Pottinum.

the-last-word:
  title: Síðasta orðið
  patterns:
    conceding-then-returning:
      name: Að fallast á eitt en halda sínu til streitu
      shape:
        - vissulega V S … , en S V …
        - það er rétt að S V … , en S V …
      notes: concede-return-with(vissulega,en) subject-after-verb-second
    all-the-more:
      name: Að nefna ástæðu sem eykur vægið
      shape: S V þeim mun C þar sem S V …
      notes: all-the-more-with(þeim_mun) form-needed(COMPARATIVE) reason-with(þar_sem)
      forms:
        - merkilegur → þeim mun merkilegri
        - mikið → þeim mun meira
  sentences:
    conceding-then-returning.1:
      say: X vissulega=admittedly@concede-return-with(vissulega,en) | V er=be | S aðferðin=method+DEFINITE | C úrelt=outmoded , | L2 en=but | S2 hún=she>it | V2 virkar=work-function | X2 samt=nevertheless>still | M2 betur=well+COMPARATIVE | M2b en=than nokkur=any önnur=other .
      clauses: 2=main
      also:
        - (X V S / S V X) C , L2 (S2 V2 X2 / X2 V2 S2) M2 M2b
        - (X V S / S V X) C , L2 V2 X2 M2 M2b ~S2
      not: er aðferðin úrelt > aðferðin er úrelt @verb-second / er aðferðin úreltur @adjective-agrees / er aðferðina úrelt @subject-case(NOMINATIVE)
    conceding-then-returning.2:
      say: S það=PLACEHOLDER | V er=be | C rétt=correct>true@concede-return-with(það_er_rétt,en) | L2 að=that-clause | C2 hægt=possible:hægt>can | V2 er=be | V2b að=INFINITIVE gera=do>automate | O2 mörg=many verkefni=task+PLURAL | C2b sjálfvirk=automate+PART , | L3 en=but | S3 mannleg=human dómgreind=judgment | V3 er=be>remain | T3 enn=still>remain | C3 mikilvægust=paramount .
      clauses: 2=Sb 3=main
      also:
        - S V C L2 O2 V2 C2 V2b C2b , L3 S3 V3 T3 C3
        - S V C L2 C2 V2 V2b O2 C2b , L3 T3 V3 S3 C3
        - C V L2 C2 V2 V2b O2 C2b , L3 S3 V3 T3 C3 ~S
    conceding-then-returning.3:
      say: S hann=he | V kann=may:kunna@concede-return-with(kann_að,en) | Vb að=INFINITIVE vera=be | C einfari=recluse , | L2 en=but | S2 [ hann=he ] | V2 hefur=AUXILIARY | T2 aldrei=never | V2b neitað=refuse+SUPINE | V2c að=INFINITIVE hjálpa=help | O2 nágranna=neighbor .
      clauses: 2=main
      not: kann að vera > kann vera @word-needed(að) / kann að er @one-verb-changes / kann að verið @form-needed(INFINITIVE)
    conceding-then-returning.4:
      say: S ég=i | V viðurkenni=concede@concede-return-with(viðurkenni,en) | L2 að=that-clause | S2 þú=you | V2 varst=be+PAST | C2 þreyttur=tired , | L3 en=but | S3 það=it>that | V3 afsakar=excuse-verb | X3 ekki=not | O3 niðrandi=disparaging athugasemdir=remark+PLURAL þínar=your .
      clauses: 2=O 3=main
      not: en það afsakar ekki > heldur það afsakar ekki @word-for-this-sense(en,heldur) / en það ekki afsakar @negation-after-verb / en það afsaka ekki @verb-agrees
    conceding-then-returning.5:
      say: X auðvitað=of-course@concede-return-with(auðvitað,en) | V höfðum=have:hafa+PAST | S við=we | O [ okkar=our ] efasemdir=qualm+PLURAL , | L2 en=but | S2 staðreyndin=fact+DEFINITE | V2 er=be>remain | X2 [ samt=nevertheless>remain ] | C2b [ sú=that ] | L3 að=that-clause | S3 áætlunin=plan+DEFINITE | V3 heppnaðist=succeed+PAST .
      clauses: 2=main 3=C2
      also:
        - S V X O , L2 S2 V2 X2 C2b L3 S3 V3
        - auðvitað höfðum við efasemdir okkar, en staðreyndin er samt sú að áætlunin heppnaðist.
    all-the-more.1:
      say: S árangur=success hennar=her | V er=be | C þeim_mun=all-the-more@all-the-more-with(þeim_mun) merkilegri=remarkable+COMPARATIVE | L2 þar_sem=because:þar_sem | S2 hún=she | V2 hafði=have:hafa+PAST | O2 enga=none>nobody fyrirmynd=model-original>emulate .
      also: L2 S2 V2 O2 V S C
      not: merkilegri > merkilegur / merkilegastur @form-needed(COMPARATIVE) / merkilegra @adjective-agrees
    all-the-more.2:
      say: S þögnin=silence+DEFINITE | V var=be+PAST | C þeim_mun=all-the-more@all-the-more-with(þeim_mun) óhugnanlegri=unnerving+COMPARATIVE | L2 þar_sem=because:þar_sem | S2 húsið=house+DEFINITE | V2 var=be+PAST | C2 fullt=full af=of börnum=child+PLURAL .
      also: L2 S2 V2 C2 V S C
      not: óhugnanlegri > óhugnanleg / óhugnanlegust @form-needed(COMPARATIVE) / óhugnanlegra @adjective-agrees
    all-the-more.3:
      say: S ég=i | V met=value-verb | O heimsókn=visit-noun þína=your | M þeim_mun=all-the-more@all-the-more-with(þeim_mun) meira=more | L2 þar_sem=because:þar_sem | S2 þú=you | V2 ert=be | C2 svo=so-degree upptekin=busy .
      also: (L2 S2 V2 C2 V S O M / S V M O L2 S2 V2 C2)
    all-the-more.4:
      say: S villan=mistake:villa+DEFINITE | V er=be | C þeim_mun=all-the-more@all-the-more-with(þeim_mun) kaldhæðnislegri=ironic+COMPARATIVE | L2 þar_sem=because:þar_sem | S2 hún=she>it | V2 birtist=appear | P2 í=in bók=book um=about nákvæmni=accuracy .
      also: (L2 S2 V2 P2 V S C / L2 S V2 P2 V S2 C)
      not: þeim_mun kaldhæðnislegri > kaldhæðnislegri þeim_mun @word-before-word(þeim_mun,kaldhæðnislegri) / þeim_mun kaldhæðnisleg @form-needed(COMPARATIVE) / þeim_mun kaldhæðnislegra @adjective-agrees
    all-the-more.5:
      say: S við=we | V þörfnumst=need:þarfnast | O þessa=this bókasafns=library+GENITIVE | M þeim_mun=all-the-more@all-the-more-with(þeim_mun) meira=more | L2 þar_sem=because:þar_sem | S2 ekkert=none annað=other | V2 er=exist | P2 í=in nágrenninu=vicinity+DEFINITE .
      also: (L2 S2 V2 P2 V S O M / S V M O L2 S2 V2 P2)
    story.1:
      say: L2 tíu=ten árum=year+PLURAL eftir=after að=that-clause | S2 Mía=mia | V2 kom=arrive+PAST | P2 í=in bæinn=town+DEFINITE | V bauð=invite+PAST | S hún=she | O öllum=all vinum=friend+PLURAL sínum=her:sinn | P í=in>to kvöldmat=dinner .
    story.2:
      say: X vissulega=admittedly | V hef=AUXILIARY | S ég=i | T oft=often | Vb látið=let:láta+SUPINE | O ykkur=you-plural | Vc bíða=wait , | L2 en=but | T2 í_kvöld=tonight | V2 var=be+PAST | S2 ég=i | C2 fyrst=first | V2b til=to að=INFINITIVE mæta=attend>arrive .
      clauses: 2=main
    story.3:
      say: S vinátta=friendship ykkar=your:ykkar | V er=be | C þeim_mun=all-the-more dýrmætari=precious+COMPARATIVE | L2 þar_sem=because:þar_sem | S2 ég=i | V2 kom=come+PAST | P2 hingað=here:hingað | M2 öllum=everyone+DATIVE ókunnug=stranger .
    story.4:
      say: M með=by þegjandi=tacit samkomulagi=agreement:samkomulag | V nefndi=mention+PAST | S enginn=nobody | L2 að=that-clause | S2 Leó=leo | V2 hafði=AUXILIARY+PAST | V2b flýtt=set-clock:flýta+ahead+SUPINE | O2 úrinu=watch-noun+DEFINITE hennar=her | M2 um=about klukkutíma=hour .
      clauses: 2=O
    story.5:
      say: S þú=you | V ert=be | Xb kannski=perhaps>may | X ekki=not | T alltaf=always | C stundvís=punctual , | Xc kæra=dear Mía=mia , | L2 en=but | S2 þú=you | V2 hefur=AUXILIARY | T2 alltaf=always | V2b verið=be+SUPINE | C2 biðarinnar=wait-noun+DEFINITE+GENITIVE virði=worth .
      clauses: 2=main
  questions:
    - Hverju var Mía að fagna? | Tíu árum í bænum. | Afmælinu sínu. | Nýju vinnustofunni sinni.
    - Af hverju mætti hún fyrst? | Leó hafði flýtt úrinu hennar. | Hún hafði tekið leigubíl. | Hin höfðu villst.
