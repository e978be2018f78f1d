imagining:
  title: Að ímynda sér
  patterns:
    unreal-condition:
      name: Að ímynda sér aðrar aðstæður
      shape:
        - ef S V … myndi S Vb …
        - S myndi Vb … ef S V …
      notes: unreal-condition-with(ef) subjunctive-for-unreal unreal-result-with(myndi)
      forms:
        - var → væri
        - hafði → hefði
        - hurfu → hyrfu
        - ég myndi, þú myndir, við myndum
    making-wishes:
      name: Að óska sér
      shape:
        - ég vildi að S V …
        - S óskar þess að S V …
      notes: wish-with(vildi_að) subjunctive-for-unreal past-form-for-unreal
      forms:
        - ég hef → ég vildi að ég hefði
        - þú getur → ég vildi að þú gætir
        - þú býrð → ég vildi að þú byggir
  sentences:
    unreal-condition.1:
      say: L2 ef=if | S2 ég=i | V2 hefði=have:hafa+PAST+SUBJUNCTIVE@subjunctive-for-unreal | O2 meiri=more tíma=time | V myndi=CONDITIONAL@unreal-result-with(myndi) | S ég=i | Vb læra=learn | O annað=other tungumál=language .
      also:
        - S V Vb O L2 S2 V2 O2
        - V2 S2 O2 V S Vb O ~L2
        - S V Vb O V2 S2 O2 ~L2
      not: myndi ég læra > ég myndi læra @verb-first-after-clause / myndi ég að læra @plain-verb-with(myndi) / mun ég læra @unreal-result-with(myndi)
    unreal-condition.2:
      say: O hvað=what | V myndir=CONDITIONAL@unreal-result-with(myndi) | S þú=you | Vb gera=do | L2 ef=if | S2 þú=you | V2 værir=be+PAST+SUBJUNCTIVE | C2 milljónamæringur=millionaire ?
      also:
        - L2 S2 V2 C2 , O V S Vb
        - O V S Vb V2 S2 C2 ~L2
      not: værir > varst @subjunctive-for-unreal / sért @past-form-for-unreal / væri @verb-agrees
    unreal-condition.3:
      say: L2 ef=if | S2 launin=salary+DEFINITE [ okkar=our ] | V2 væru=be+PAST+SUBJUNCTIVE@subjunctive-for-unreal | C2 hærri=high+COMPARATIVE | V myndum=CONDITIONAL | S við=we | Vb kaupa=buy | O stærri=big+COMPARATIVE íbúð=apartment .
      also:
        - S V Vb O L2 S2 V2 C2
        - V2 S2 C2 V S Vb O ~L2
        - S V Vb O V2 S2 C2 ~L2
      not: væru > voru @subjunctive-for-unreal / séu @past-form-for-unreal / væri @verb-agrees
    unreal-condition.4:
      say: E hjólreiðamönnum=cyclist+PLURAL+DATIVE | V fyndist=feel:finnast+PAST+SUBJUNCTIVE | S þeir=they | C öruggari=safe+COMPARATIVE | L2 ef=if | X2 [ það=PLACEHOLDER ] | V2@verb-before-new-subject væri=be+PAST+SUBJUNCTIVE>have@subjunctive-for-unreal | S2 betri=good+COMPARATIVE lýsing=lighting | P2 í=in þessum=this göngum=tunnel .
      also:
        - E V S C L2 (S2 V2 P2 / P2 V2 S2)
        - L2 (X2 V2 S2 P2 / S2 V2 P2 / P2 V2 S2) V E S C
        - hjólreiðamönnum fyndist þeir öruggari ef lýsing væri betri í þessum göngum.
        - hjólreiðamönnum fyndist þeir öruggari ef lýsing í þessum göngum væri betri.
        - ef lýsing væri betri í þessum göngum fyndist hjólreiðamönnum þeir öruggari.
        - ef lýsing í þessum göngum væri betri fyndist hjólreiðamönnum þeir öruggari.
        - (V2 S2 P2 V E S C / E V S C V2 S2 P2) ~L2
    unreal-condition.5:
      say: L2 ef=if | S2 býflugur=bee+PLURAL | V2 hyrfu=disappear+PAST+SUBJUNCTIVE@subjunctive-for-unreal | V myndu=CONDITIONAL | S margar=many plöntutegundir=plant+species+PLURAL | X ekki=not | Vb lifa=survive [ af=survive+PART ] .
      also:
        - S V X Vb L2 S2 V2
        - V2 S2 V S X Vb ~L2
        - S V X Vb V2 S2 ~L2
    making-wishes.1:
      say: S ég=i | V vildi=want+SUBJUNCTIVE>wish@wish-with(vildi_að) | L2 [ að=that-clause ] | S2 ég=i | V2 hefði=have:hafa+PAST+SUBJUNCTIVE | O2 meiri=more orku=energy | T2 á=on>in morgnana=morning+PLURAL+DEFINITE .
      clauses: 2=O
      not: hefði > hafði / hef @subjunctive-for-unreal / hafi @past-form-for-unreal
    making-wishes.2:
      say: S ég=i | V vildi=want+SUBJUNCTIVE>wish@wish-with(vildi_að) | L2 [ að=that-clause ] | S2 herbergisfélagi=roommate minn=my | V2 hryti=snore+PAST+SUBJUNCTIVE | X2 ekki=not | M2 svona=so-degree:svona hátt=loudly .
      clauses: 2=O
      not: hryti > hraut / hrýtur @subjunctive-for-unreal / hrytu @verb-agrees
    making-wishes.3:
      say: S Sara=sara | V óskar=wish@wish-with(óska_þess_að) | Ob [ þess=it ] | L2 að=that-clause | S2 vinnutími=schedule:vinnutími hennar=her | P2@place-after-subject á=at sjúkrahúsinu=hospital+DEFINITE | V2 væri=be+PAST+SUBJUNCTIVE | C2 sveigjanlegri=flexible+COMPARATIVE .
      clauses: 2=O
      also: S V Ob L2 S2 V2 C2 P2
    making-wishes.4:
      say: S við=we | V vildum=want+SUBJUNCTIVE>wish@wish-with(vildum_að) | L2 [ að=that-clause ] | S2 þú=you | V2 gætir=can+PAST+SUBJUNCTIVE | V2b séð=see+SUPINE | O2 þennan=this regnboga=rainbow | M2 með=with okkur=we .
      clauses: 2=O
      not: gætir > gast / getur @subjunctive-for-unreal / gæti @verb-agrees
    making-wishes.5:
      say: V óskarðu=wish+you@wish-with(óska_þess_að) | Ob [ þess=it ] | T einhvern_tíma=ever | L2 að=that-clause | S2 þú=you | V2 byggir=live+PAST+SUBJUNCTIVE | P2 í=in rólegu=quiet úthverfi=suburb ?
      clauses: 2=O
    story.1:
      say: M þreyttur=tired og=and niðurdreginn=gloomy | V skrælir=peel | S Tom=tom | O kartöflur=potato+PLURAL | P í=in heitu=hot eldhúsinu=kitchen+DEFINITE .
    story.2:
      say: S ég=i | V vildi=want+SUBJUNCTIVE>wish | L2 að=that-clause | S2 ég=i | V2 ætti=have+PAST+SUBJUNCTIVE | O2 snekkju=yacht | M2 í_staðinn_fyrir=instead-of veitingastað=restaurant .
      clauses: 2=O
    story.3:
      say: L2 ef=if | S2 þú=you | V2 ættir=have+PAST+SUBJUNCTIVE | O2 snekkju=yacht , | O hvað=what | V@verb-before-subject-after(hvað) myndir=CONDITIONAL | S þú=you | Vb gera=do | T allan=all daginn=day+DEFINITE ?
    story.4:
      say: S ég=i | V myndi=CONDITIONAL | Vb sigla=sail | P út=out í=in>to eyju=island | L2 og=and | V2 elda=cook | O2 fiskipottrétt=fish+stew | R2 handa=for:handa þorpsbúunum=villager+PLURAL+DEFINITE .
      clauses: 2=main
    story.5:
      say: X til_hamingju=congratulations , | S þú=you | V varst=be+PAST>just | Vb að=INFINITIVE opna=open | O annan=other veitingastað=restaurant !
  questions:
    - Hvað gerir Tom meðan hann lætur sig dreyma? | Skrælir kartöflur. | Vaskar upp. | Bakar brauð.
    - Hvað myndi Tom gera á eyjunni? | Elda handa fólki. | Sofa á ströndinni. | Byggja hús.

regrets:
  title: Eftirsjá
  patterns:
    unreal-past:
      name: Að ímynda sér aðra fortíð
      shape:
        - ef S hefði Vb … hefði S Vb …
        - hefði S Vb … hefði S Vb …
      notes: unreal-past-with(hefði) verb-form-after(hafa,SUPINE) verb-first-after-clause
      forms:
        - ég fór → ég hefði farið
        - ég hefði, þú hefðir, við hefðum, þau hefðu
    past-mistakes:
      name: Hvað hefði átt að gera
      shape: S hefði átt að Vc O
      notes: should-have-with(hefði_átt_að) negation-after-verb
      forms: ég ætti að lesa → ég hefði átt að lesa
  sentences:
    unreal-past.1:
      say: L2 ef=if | S2 ég=i | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE@unreal-past-with(hefði) | V2b farið=leave+SUPINE | T2 fyrr=early+COMPARATIVE | V hefði=AUXILIARY+CONDITIONAL | S ég=i | Vb náð=catch-transport+SUPINE | O lestinni=train+DEFINITE .
      also:
        - S V Vb O L2 S2 V2 V2b T2
        - (V2 S2 V2b T2 V S Vb O / S V Vb O V2 S2 V2b T2) ~L2
      not: hefði ég náð > ég hefði náð @verb-first-after-clause / hafði ég náð @unreal-past-with(hefði) / hefði ég ná @verb-form-after(hafa,SUPINE)
    unreal-past.2:
      say: L2 ef=if | S2 þú=you | V2 hefðir=AUXILIARY+PAST+SUBJUNCTIVE@unreal-past-with(hefði) | V2b fylgt=follow:fylgja+SUPINE | O2 uppskriftinni=recipe+DEFINITE | V hefðu=AUXILIARY+CONDITIONAL | S pönnukökurnar=pancake+PLURAL+DEFINITE | X ekki=not | Vb brunnið=burn-intransitive+SUPINE .
      also:
        - (S V X Vb L2 S2 V2 V2b O2 / L2 S2 V2 V2b O2 V X S Vb)
        - (V2 S2 V2b O2 V S X Vb / S V X Vb V2 S2 V2b O2) ~L2
      not: hefðir fylgt > hafðir fylgt @unreal-past-with(hefðir) / hefðir fylgja @verb-form-after(hafa,SUPINE) / hefði fylgt @verb-agrees
    unreal-past.3:
      say: S við=we | V hefðum=AUXILIARY+CONDITIONAL@unreal-past-with(hefði) | Vb komið=arrive+SUPINE | T fyrr=early+COMPARATIVE>soon | L2 ef=if | S2 við=we | V2 hefðum=AUXILIARY+PAST+SUBJUNCTIVE | V2b valið=choose+SUPINE | O2 aðra=other leið=route .
      also:
        - L2 S2 V2 V2b O2 V S Vb T
        - (V2 S2 V2b O2 V S Vb T / S V Vb T V2 S2 V2b O2) ~L2
    unreal-past.4:
      say: L2 ef=if | S2 þyrlan=helicopter+DEFINITE | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE@unreal-past-with(hefði) | X2 ekki=not | V2b komið=come+SUPINE | V hefðu=AUXILIARY+CONDITIONAL | S sjómennirnir=sailor+PLURAL+DEFINITE | Vb drukknað=drown+SUPINE .
      also:
        - S V Vb L2 S2 V2 X2 V2b
        - (V2 S2 X2 V2b V S Vb / S V Vb V2 S2 X2 V2b) ~L2
      not: hefðu sjómennirnir drukknað > sjómennirnir hefðu drukknað @verb-first-after-clause / höfðu sjómennirnir drukknað @unreal-past-with(hefðu) / hefðu sjómennirnir drukkna @verb-form-after(hafa,SUPINE)
    unreal-past.5:
      say: V hefði=AUXILIARY+CONDITIONAL@unreal-past-with(hefði) | S hún=she | Vb sagt_upp=resign+SUPINE | L2 ef=if | S2 vinnuveitandinn=employer+DEFINITE | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b borgað=pay+SUPINE | R2 [ henni=she ] | O2 meira=more ?
      also:
        - L2 S2 V2 V2b R2 O2 , V S Vb
        - V S Vb V2 S2 V2b R2 O2 ~L2
    past-mistakes.1:
      say: S ég=i | V hefði=AUXILIARY+CONDITIONAL | Vb átt=should+SUPINE@should-have-with(hefði_átt_að) | Vc að=INFINITIVE lesa=read | O samninginn=contract+DEFINITE | M vandlegar=carefully:vandlega+COMPARATIVE .
      also:
        - O V S Vb Vc M
        - S V Vb Vc M O
      not: átt að lesa > eiga að lesa @verb-form-after(hafa,SUPINE) / átt lesa @word-needed(að) / átt að lesið @verb-form-after(að,INFINITIVE)
    past-mistakes.2:
      say: S þú=you | V hefðir=AUXILIARY+CONDITIONAL | Vb átt=should+SUPINE@should-have-with(hefði_átt_að) | Vc að=INFINITIVE ráðfæra=consult þig=REFLEXIVE | O við=with:við lækni=doctor | L2 áður_en=before | S2 þú=you | V2 tókst=take-medicine+PAST | O2 þetta=this lyf=medication .
      also: L2 S2 V2 O2 V S Vb Vc O
    past-mistakes.3:
      say: S við=we | V hefðum=AUXILIARY+CONDITIONAL | X ekki=not | Vb átt=should+SUPINE@should-have-with(hefði_átt_að) | Vc að=INFINITIVE eyða=spend | O öllu=all sparifénu=savings+DEFINITE [ okkar=our ] | M í=in>on húsgögn=furniture .
      not: hefðum ekki átt > ekki hefðum átt @negation-after-verb / hefðum ekki eiga @verb-form-after(hafa,SUPINE) / hefðu ekki átt @verb-agrees
    past-mistakes.4:
      say: S framleiðandinn=manufacturer+DEFINITE | V hefði=AUXILIARY+CONDITIONAL | Vb átt=should+SUPINE@should-have-with(hefði_átt_að) | Vc að=INFINITIVE vara=warn | O viðskiptavini=customer+PLURAL | Ob við=against:við>about gölluðu=faulty snúrunum=cable+PLURAL+DEFINITE .
      not: átt að vara > ætti að vara @one-verb-changes / átt vara @word-needed(að) / átt að varað @verb-form-after(að,INFINITIVE)
    past-mistakes.5:
      say: V hefði=AUXILIARY+CONDITIONAL | S ég=i | Vb átt=should+SUPINE@should-have-with(hefði_átt_að) | Vc að=INFINITIVE svara=respond | O gagnrýni=criticism hennar=her | M af=of meiri=more yfirvegun=calmly:af_yfirvegun ?
    story.1:
      say: S herra_Silva=mr-silva | V kemur=come>return | P heim=home:heim úr=from:úr langri=long ferð=trip | L2 og=and | V2 sér=see>find | L3 að=that-clause | S3 garðurinn=garden+DEFINITE | V3 er=be | C3 fullur=full af=of illgresi=weed .
      clauses: 2=main 3=O2
    story.2:
      say: Xb fyrirgefðu=sorry , | S ég=i | V hefði=AUXILIARY+CONDITIONAL | X ekki=not | Vb átt=should+SUPINE | Vc að=INFINITIVE vanrækja=neglect | O garðinn=garden+DEFINITE þinn=your .
    story.3:
      say: T þá=then | V uppgötva=discover | S þeir=they | O risastórt=enormous grasker=pumpkin | P bak_við=behind limgerðið=hedge+DEFINITE .
    story.4:
      say: L2 ef=if | S2 ég=i | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b verið=be+SUPINE | P2 hér=here | V hefði=AUXILIARY+CONDITIONAL | S ég=i | Vb fjarlægt=remove+SUPINE | O þessa=this plöntu=plant | M með=with illgresinu=weed+DEFINITE .
    story.5:
      say: S graskerið=pumpkin+DEFINITE | V vinnur=win | O til=to verðlauna=prize | L2 og=and | T2 nú=now:nú | V2 kallar=call-name | S2 Ómar=omar | O2 sig=self:sig | M2 stoltur=proud>proudly | C2 garðyrkjumann=gardener .
      clauses: 2=main
  questions:
    - Hvar vex graskerið? | Bak við limgerðið. | Við hliðið. | Undir bekk.
    - Af hverju lifði graskersplantan af? | Ómar vanrækti garðinn. | Ómar vökvaði hana daglega. | Herra Silva breiddi yfir hana.

getting-things-done:
  title: Að koma hlutum í verk
  patterns:
    having-things-done:
      name: Að láta gera eitthvað
      shape: S lætur Vb O
      notes: have-done-with(láta) plain-verb-with(láta)
      forms:
        - ég mála → ég læt mála
        - ég málaði → ég lét mála
    making-and-letting:
      name: Að láta einhvern gera eitthvað eða leyfa það
      shape:
        - S lætur O Vb …
        - S leyfir R að Vb …
      notes: causative-with(láta) permission-with(leyfa) verb-takes-case(leyfa,DATIVE)
      forms:
        - hún lætur mig bíða
        - hún leyfir mér að bíða
  sentences:
    having-things-done.1:
      say: S ég=i | V lét=let:láta+PAST@have-done-with(láta) | Vb gera=repair við=repair+PART | O fartölvuna=laptop+DEFINITE [ mína=my ] | P í=in>at búð=store nálægt=near markaðnum=market+DEFINITE .
      also: P V S Vb O
      not: gera > að gera @plain-verb-with(láta) / gert / gerði @verb-form-after(láta,INFINITIVE)
    having-things-done.2:
      say: S við=we | V látum=let:láta@have-done-with(láta) | Vb mála=paint | O eldhúsloftið=kitchen+ceiling+DEFINITE | T í=in næstu=next viku=week .
      also:
        - T V S Vb O
        - S V T Vb O
      not: mála > að mála @plain-verb-with(láta) / málað / málum @verb-form-after(láta,INFINITIVE)
    having-things-done.3:
      say: P hvar=where | V get=can | S ég=i | Vb látið=let:láta+SUPINE@have-done-with(láta) | Vc þýða=translate | O prófskírteinið=diploma+DEFINITE [ mitt=my ] | M á=on>into ensku=english ?
    having-things-done.4:
      say: S þú=you | V ættir=should+SUBJUNCTIVE | Vb að=INFINITIVE láta=let:láta@have-done-with(láta) | Vc hreinsa=clean-verb | O skorsteininn=chimney+DEFINITE | T fyrir=before:fyrir veturinn=winter+DEFINITE .
      also: T V S Vb Vc O
    having-things-done.5:
      say: S frú_Novak=ms-novak | V lét=let:láta+PAST@have-done-with(láta) | Vb prenta=print | O nýja=new bæklinga=brochure+PLURAL | M fyrir=for ráðstefnuna=conference+DEFINITE .
      also: M V S Vb O
      not: lét prenta > lét að prenta @plain-verb-with(láta) / hafði prenta @have-done-with(láta) / lét prentaði @one-verb-changes
    making-and-letting.1:
      say: S viðskiptavinurinn=client+DEFINITE | V lét=let:láta+PAST@causative-with(láta) | O okkur=we | Vb breyta=change | Ob hönnuninni=design+DEFINITE | T þrisvar=three:þrisvar [ sinnum=time-occasion+PLURAL ] .
      also:
        - (T V S O Vb Ob / S V O T Vb Ob)
        - S V O Vb T Ob
      not: breyta > að breyta @plain-verb-with(láta) / breytum / breytt @verb-form-after(láta,INFINITIVE)
    making-and-letting.2:
      say: S leigusalinn=landlady+DEFINITE [ minn=my ] | V leyfir=let@permission-with(leyfa) | R@receiver-after-verb mér=i+DATIVE | Vb að=INFINITIVE geyma=keep-store | O hjólið=bicycle+DEFINITE [ mitt=my ] | P í=in kjallaranum=cellar+DEFINITE .
      not: mér að geyma > mig að geyma @verb-takes-case(leyfa,DATIVE) / mér geyma @word-needed(að) / mér að geymi @form-needed(INFINITIVE)
    making-and-letting.3:
      say: S þessi=this laglína=melody | V fær=get>CAUSATIVE@causative-with(fá_til_að) | O mig=i | T alltaf=always | Vb til=to að=INFINITIVE hugsa=think:hugsa | Ob um=about konuna=wife+DEFINITE mína=my .
      also: T V S O Vb Ob
    making-and-letting.4:
      say: Xb [ vinsamlegast=please ] | X ekki=not | V@verb-after-negation leyfa=let@permission-with(leyfa) | R@receiver-after-verb hundinum=dog+DEFINITE+DATIVE [ þínum=your ] | Vb að=INFINITIVE naga=chew | O mottuna=rug+DEFINITE .
      also: X V R Vb O , Xb
    making-and-letting.5:
      say: S Sara=sara og=and Ómar=omar | V leyfðu=let+PAST@permission-with(leyfa) | R@receiver-after-verb dóttur=daughter sinni=their:sinn | Vb að=INFINITIVE skreyta=decorate | O kökuna=cake+DEFINITE | T í_gær=yesterday .
      also:
        - (T V S R Vb O / S V (T R) Vb O)
        - Ómar og Sara leyfðu dóttur sinni að skreyta kökuna í gær.
        - í gær leyfðu Ómar og Sara dóttur sinni að skreyta kökuna.
      not: sinni að skreyta > sína að skreyta @verb-takes-case(leyfa,DATIVE) / sinni skreyta @word-needed(að) / sinni að skreytti @form-needed(INFINITIVE)
    story.1:
      say: S Ómar=omar | V lætur=let:láta | Vb hreinsa=clean-verb | O einu=only-adj jakkafötin=suit+DEFINITE sín=his:sinn | M fyrir=for skólatónleikana=school+concert+DEFINITE .
    story.2:
      say: L2 áður_en=before | S2 hann=he | V2 fer=leave | V leyfir=let | S hann=he | R@receiver-after-verb dóttur=daughter sinni=his:sinn | Vb að=INFINITIVE borða=eat | O kirsuber=cherry+PLURAL | P í=in>on kjöltu=lap sinni=his:sinn .
    story.3:
      say: S rauður=red blettur=stain | V birtist=appear | P á=on jakkanum=jacket+DEFINITE | L2 og=and | S2 Sara=sara | V2 lætur=let:láta | O2 hann=he | V2b standa=stand | C2 kyrran=still-motionless .
      clauses: 2=main
    story.4:
      say: S hún=she | V nælir=pin-verb | M rólega=calmly | O túlípana=tulip | P yfir=over blettinn=stain+DEFINITE .
    story.5:
      say: P á=at tónleikunum=concert+DEFINITE | V segja=say | S vinnufélagar=colleague+PLURAL hans=his | L2 að=that-clause | S2 hann=he | V2 hafi=AUXILIARY+SUBJUNCTIVE | T2 aldrei=never | V2b verið=be+SUPINE>look-seem | C2 svona=so-degree:svona glæsilegur=elegant .
      clauses: 2=O
  questions:
    - Eftir hvað er bletturinn? | Kirsuber. | Tómatsúpu. | Rauða málningu.
    - Hvernig leysir Sara vandann? | Hún felur blettinn. | Hún þvær jakkann. | Hún fær lánuð jakkaföt.

cause-and-effect:
  title: Orsök og afleiðing
  patterns:
    degree-and-result:
      name: Að segja hversu mikil áhrifin eru
      shape: S V svo C að S V …
      notes: degree-result-with(svo_…_að) fixed-pair(svo,að)
    growing-together:
      name: Tvennt sem breytist í takt
      shape: því M sem S V , því M V S
      notes: the-more-with(því_…_sem,því) comparison-first verb-second
      forms:
        - mikið → því meira
        - lítið → því minna
        - lengi → því lengur
  sentences:
    degree-and-result.1:
      say: S súpan=soup+DEFINITE | V var=be+PAST | C svo=so-degree@degree-result-with(svo_…_að) sölt=salty | L2 að=that-clause | S2 enginn=nobody | V2 gat=can+PAST | V2b borðað=eat+SUPINE | O2 hana=she>it .
      also: C V S L2 S2 V2 V2b O2
      not: svo sölt að > mjög sölt að / svo sölt sem @fixed-pair(svo,að) / svo saltur að @adjective-agrees
    degree-and-result.2:
      say: S þokan=fog+DEFINITE | V var=be+PAST | C svo=so-degree@degree-result-with(svo_…_að) þétt=dense | L2 að=that-clause | S2 við=we | V2 sáum=see+PAST | X2 ekki=not | O2 brúna=bridge+DEFINITE .
      also: (S V C / C V S) L2 S2 V2 (X2 O2)
      not: að við sáum > sem við sáum / en við sáum @fixed-pair(svo,að) / að sáum við @subject-before-verb
    degree-and-result.3:
      say: S hún=she | V talaði=speak+PAST | M af=of svo=so-degree@degree-result-with(svo_…_að) miklu=much öryggi=safety>confidently | L2 að=that-clause | S2 fjárfestarnir=investor+PLURAL+DEFINITE | V2 trúðu=believe+PAST | O2 hverju=every orði=word .
      also: M V S L2 S2 V2 O2
    degree-and-result.4:
      say: S dagurinn=day+DEFINITE | V var=be+PAST | C svo=so-degree>such@degree-result-with(svo_…_að) lýjandi=exhausting | L2 að=that-clause | S2 ég=i | V2 sofnaði=fall-asleep+PAST | T2 yfir=over>at kvöldmatnum=dinner+DEFINITE .
      also: C V S L2 S2 V2 T2
    degree-and-result.5:
      say: S umsækjendurnir=candidate+PLURAL+DEFINITE | V voru=be+PAST>exist | C svo=so-degree@degree-result-with(svo_…_að) margir=many | L2 að=that-clause | S2 viðtölin=job-interview+PLURAL+DEFINITE | V2 stóðu=last-verb+PAST | T2 alla=all vikuna=week+DEFINITE .
      also:
        - C V S L2 S2 V2 T2
        - umsækjendurnir voru svo margir að viðtölin stóðu vikuna alla.
      not: svo margir að > mjög margir að / svo margir sem @fixed-pair(svo,að) / svo mörg að @adjective-agrees
    growing-together.1:
      say: M2@comparison-first því=all-the-more:því@the-more-with(því_…_sem,því) meira=more | L2@linker-before-verb sem=as | S2 ég=i | V2 æfi=practice-verb mig=REFLEXIVE , | M@comparison-first því=all-the-more:því öruggari=safe+COMPARATIVE>confidently | V@verb-before-subject-after(því) verð=become | S ég=i | Vb í=in að=INFINITIVE tala=speak .
      also:
        - ég verð öruggari í að tala því meira sem ég æfi mig.
        - ég verð því öruggari í að tala því meira sem ég æfi mig.
        - því meira sem ég æfi mig, því öruggari í að tala verð ég.
        - því meira sem ég æfi mig í að tala, því öruggari verð ég.
        - því meira sem ég æfi, því öruggari verð ég í að tala.
        - ég verð öruggari í að tala því meira sem ég æfi.
      not: verð ég > ég verð @verb-second / verður ég @verb-agrees / sem verð ég @word-not-needed(sem)
    growing-together.2:
      say: C2@comparison-first því=all-the-more:því@the-more-with(því_…_sem,því) stærra=big+COMPARATIVE | L2@linker-before-verb sem=as | S2 lánið=loan+DEFINITE | V2 er=be , | C@comparison-first því=all-the-more:því hærri=high+COMPARATIVE | V@verb-before-subject-after(því) eru=be | S mánaðargreiðslurnar=monthly+payment+PLURAL+DEFINITE .
      also:
        - mánaðargreiðslurnar eru hærri því stærra sem lánið er.
        - mánaðargreiðslurnar eru því hærri því stærra sem lánið er.
        - mánaðargreiðslurnar eru því hærri sem lánið er stærra.
      not: hærri eru mánaðargreiðslurnar > hærri mánaðargreiðslurnar eru @verb-second / háar eru mánaðargreiðslurnar / hæstar eru mánaðargreiðslurnar @form-needed(COMPARATIVE)
    growing-together.3:
      say: M2@comparison-first því=all-the-more:því@the-more-with(því_…_sem,því) meira=more | L2@linker-before-verb sem=as | S2 þú=you | V2 nuddar=rub | O2 augun=eye+PLURAL+DEFINITE , | M@comparison-first því=all-the-more:því meira=more | V@verb-after-focus klæjar=itch | E þig=you+ACCUSATIVE@experiencer-case(ACCUSATIVE) | P [ í=in þau=they ] .
      also:
        - þig klæjar meira í þau því meira sem þú nuddar augun.
        - þig klæjar því meira í þau því meira sem þú nuddar augun.
    growing-together.4:
      say: O2@comparison-first því=all-the-more:því@the-more-with(því_…_sem,því) minna=less plast=plastic | L2@linker-before-verb sem=as | S2 við=we | V2 notum=use , | M@comparison-first því=all-the-more:því minna=less | V@verb-before-subject-after(því) sköðum=harm-verb | S við=we | O umhverfið=environment+DEFINITE .
      also:
        - því minna sem við notum plast, því minna sköðum við umhverfið.
        - við sköðum umhverfið minna því minna plast sem við notum.
        - við sköðum umhverfið því minna því minna plast sem við notum.
        - við sköðum umhverfið því minna sem við notum minna plast.
      not: sköðum við > við sköðum @verb-second / skaða við @verb-agrees / sem sköðum við @word-not-needed(sem)
    growing-together.5:
      say: T2@comparison-first því=all-the-more:því@the-more-with(því_…_sem,því) lengur=long-time+COMPARATIVE | L2@linker-before-verb sem=as | S2 þurrkurinn=drought+DEFINITE | V2 stóð=last-verb+PAST , | C@comparison-first því=all-the-more:því dýrara=expensive+COMPARATIVE | V@verb-before-subject-after(því) varð=become+PAST | S hveitið=wheat+DEFINITE .
      also:
        - hveitið varð dýrara því lengur sem þurrkurinn stóð.
        - hveitið varð því dýrara því lengur sem þurrkurinn stóð.
        - hveitið varð því dýrara sem þurrkurinn stóð lengur.
      not: lengur sem > lengi sem / lengst sem @form-needed(COMPARATIVE) / lengur en @fixed-pair(því,sem)
    story.1:
      say: S köttur=cat herra_Silva=mr-silva | V klifrar=climb | M svo=so-degree hátt=high-adv | P upp=up í=in furu=pine-tree | L2 að=that-clause | S2 enginn=nobody | V2 nær=reach:ná | O2 til=to hans=he>it .
    story.2:
      say: M2@comparison-first því=all-the-more:því hærra=loudly+COMPARATIVE | L2@linker-before-verb sem=as | S2 nágrannarnir=neighbor+PLURAL+DEFINITE | V2 hrópa=shout , | M@comparison-first því=all-the-more:því lengra=far+COMPARATIVE | V@verb-before-subject-after(því) skríður=crawl | S hann=he>it | P eftir=along greininni=branch+DEFINITE .
    story.3:
      say: S Leó=leo | V klifrar=climb | P upp=up í=in tréð=tree+DEFINITE | L2 en=but | V2 verður=become | C2 svo=so-degree hræddur=scared | L3 að=that-clause | S3 hann=he | V3 getur=can | X3 ekki=not | V3b hreyft=move+SUPINE sig=REFLEXIVE .
      clauses: 2=main 3=under-2
    story.4:
      say: S kötturinn=cat+DEFINITE | V geispar=yawn , | V2 stígur=step-verb | P2 yfir=over hann=he | L3 og=and | V3 fer=go>descend niður=down>descend | M3 í=in>for kvöldmat=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S herra_Silva=mr-silva | V kemur_með=bring | O stiga=ladder | L2 og=and | V2 lofar=promise | V2b að=INFINITIVE segja=tell | R2@receiver-after-verb engum=none>not+any blaðamönnum=journalist+PLURAL | O2 frá=from>about þessu=this .
      clauses: 2=main
  questions:
    - Af hverju hættir Leó að hreyfa sig? | Hann er hræddur. | Hann er meiddur. | Frakkinn hans er fastur.
    - Hver þarf á stiganum að halda í lokin? | Leó. | Kötturinn. | Barn nágrannans.

in-what-order:
  title: Í hvaða röð?
  patterns:
    earlier-past:
      name: Hvað hafði gerst áður
      shape:
        - S hafði Vb O
        - S var búinn að Vb O
      notes: earlier-past-with(hafði) verb-form-after(hafa,SUPINE) earlier-past-with(var_búinn_að)
      forms:
        - ég hef notað → ég hafði notað
        - við erum búin að laga → við vorum búin að laga
    time-limits:
      name: Að segja hvenær eitthvað hefst eða því lýkur
      shape:
        - S V … um leið og S V
        - S V … þangað til S V
        - S V ekki … fyrr en S V
      notes: as-soon-as-with(um_leið_og) until-with(þangað_til) fixed-pair(ekki,fyrr_en)
  sentences:
    earlier-past.1:
      say: L2 þegar=when-link | S2 ég=i | V2 kom=reach+PAST | P2 að=to:að sendiráðinu=embassy+DEFINITE | V var=be+PAST | T þegar=already | Vb búið=ready:búinn>already@earlier-past-with(var_búið_að) | Vc að=INFINITIVE loka=close | O [ því=it ] .
      notes: impersonal-no-subject
      also:
        - T V Vb Vc O L2 S2 V2 P2
        - (L2 S2 V2 P2 V Vb Vc O / Vb V Vc O L2 S2 V2 P2) ~T
        - búið var að loka sendiráðinu þegar ég kom.
        - þegar ég kom var búið að loka sendiráðinu.
        - þegar ég kom var þegar búið að loka sendiráðinu.
    earlier-past.2:
      say: S Mía=mia | V áttaði=realize+PAST sig=REFLEXIVE | Ob á=on [ því=it ] | L2 að=that-clause | S2 hún=she | V2 hafði=AUXILIARY+PAST@earlier-past-with(hafði) | V2b misskilið=misunderstand+SUPINE | O2 spurningu=question viðskiptavinarins=client+DEFINITE+GENITIVE .
      clauses: 2=O
      not: hafði misskilið > hafði misskilja / hafði misskilin @verb-form-after(hafa,SUPINE) / var misskilið @earlier-past-with(hafði)
    earlier-past.3:
      say: L2 þegar=when-link | S2 píparinn=plumber+DEFINITE | V2 kom=arrive+PAST | V höfðum=AUXILIARY+PAST@earlier-past-with(höfðum) | S við=we | T [ þegar=already ] | Vb lagað=fix+SUPINE | O lekann=leak-noun+DEFINITE .
      also: S V T Vb O L2 S2 V2
      not: höfðum við > við höfðum @verb-first-after-clause / höfum við @tense-matches-time / höfðu við @verb-agrees
    earlier-past.4:
      say: V hafðirðu=AUXILIARY+PAST+you@earlier-past-with(hafði) | T [ einhvern_tíma=ever ] | Vb notað=use+SUPINE | O smásjá=microscope | L2 áður_en=before | S2 þú=you | V2 byrjaðir=start+PAST | V2b að=INFINITIVE læra=study | O2 líffræði=biology ?
      also: (V Vb O T L2 S2 V2 V2b O2 / L2 S2 V2 V2b O2 , V T Vb O)
    earlier-past.5:
      say: S farþegarnir=passenger+PLURAL+DEFINITE | V voru=be+PAST | C bálreiðir=furious | L2 af_því_að=because | S2 eigur=belongings þeirra=their | V2 höfðu=AUXILIARY+PAST@earlier-past-with(höfðu) | V2b horfið=vanish+SUPINE .
      also: L2 S2 V2 V2b V S C
      not: höfðu horfið > höfðu hverfa / höfðu horfnar @verb-form-after(hafa,SUPINE) / hafði horfið @verb-agrees
    time-limits.1:
      say: S ég=i | V hringi=call | O [ í=in>to þig=you ] | L2 um_leið_og=as-soon-as@as-soon-as-with(um_leið_og) | S2 málstofunni=seminar+DEFINITE+DATIVE@verb-takes-case(ljúka,DATIVE) | V2 lýkur=end-verb .
      also: L2 S2 V2 V S O
      not: málstofunni lýkur > málstofan lýkur @verb-takes-case(ljúka,DATIVE) / málstofunni lauk @tense-matches-time / málstofunni ljúki @verb-form-after(um_leið_og,INDICATIVE)
    time-limits.2:
      say: V hrærðu=stir+IMPERATIVE | M varlega=gently | O í=in blöndunni=mixture+DEFINITE | L2 þangað_til=until@until-with(þangað_til) | S2 hún=she>it | V2 verður=become | C2 kekkjalaus=smooth .
      also: V O M L2 S2 V2 C2
      not: þangað_til hún verður > til hún verður @until-with(þangað_til) / þangað_til verður hún @subject-before-verb / þangað_til hún varð @tense-matches-time
    time-limits.3:
      say: L2 um_leið_og=as-soon-as@as-soon-as-with(um_leið_og) | S2 hljómsveitarstjórinn=conductor+DEFINITE | V2 birtist=appear+PAST | V byrjuðu=begin+PAST | S áheyrendur=audience | Vb að=INFINITIVE klappa=clap .
      also: S V Vb L2 S2 V2
      not: byrjuðu áheyrendur > áheyrendur byrjuðu @verb-first-after-clause / byrjaði áheyrendur @verb-agrees / byrjuðu áheyrendum @subject-case(NOMINATIVE)
    time-limits.4:
      say: S við=we | V getum=can | X ekki=not | Vb byrjað=start+SUPINE | O á=on verkefninu=project+DEFINITE | L2 fyrr_en=until:fyrr_en@fixed-pair(ekki,fyrr_en) | S2 við=we | V2 fáum=receive | O2 greiðsluna=payment+DEFINITE .
      also: O V S X Vb L2 S2 V2 O2
    time-limits.5:
      say: S [ gangandi=walk+PARTICIPLE ] vegfarendur=pedestrian+PLURAL | V biðu=wait+PAST | M þolinmóðir=patiently:þolinmóður | L2 þangað_til=until@until-with(þangað_til) | S2 umferðarljósið=traffic-light+DEFINITE | V2 varð=become+PAST | C2 grænt=green .
      also: (L2 S2 V2 C2 V S M / M V S L2 S2 V2 C2)
    story.1:
      say: S Nína=nina | V vann=work+PAST | O að=on:að lokaritgerðinni=thesis+DEFINITE sinni=her:sinn | L2 þangað_til=until | S2 fartölvan=laptop+DEFINITE | V2 bilaði=break-down+PAST | M2 allt_í_einu=suddenly | T2 í=in>at dögun=dawn .
    story.2:
      say: S hún=she | V hafði=AUXILIARY+PAST | T aldrei=never | Vb tekið=take+SUPINE>make | O öryggisafrit=backup | L2 svo_að=so | S2 hún=she | V2 hringdi=call+PAST | M2 grátandi=cry+PARTICIPLE>tear | O2 í=in>to Tom=tom .
    story.3:
      say: L2 um_leið_og=as-soon-as | S2 hann=he | V2 heyrði=hear+PAST | O2 fréttirnar=news+DEFINITE | V færði=bring:færa+PAST | S hann=he | R henni=she | O útprentað=print+PARTICIPLE eintak=copy .
    story.4:
      say: S hún=she | V hafði=AUXILIARY+PAST | Vb gleymt=forget+SUPINE | L2 að=that-clause | S2 hún=she | V2 hafði=AUXILIARY+PAST | V2b sent=send+SUPINE | R2 honum=he | O2 uppkast=draft | T2 á=on sunnudeginum=sunday+DEFINITE .
      clauses: 2=O
    story.5:
      say: S ég=i | V skildi=understand+PAST | O ekkert=nothing | L2 en=but | S2 ég=i | V2 hef=AUXILIARY | V2b sýnt=show+SUPINE | R2 öllum=all>every viðskiptavinunum=customer+PLURAL+DEFINITE | O2 hana=she>it | M2 með_stolti=proudly !
      clauses: 2=main
  questions:
    - Hverju hafði Nína gleymt? | Að Tom átti uppkast. | Lykilorðinu sínu. | Hvenær prófið var.
    - Hvað hefur Tom gert við ritgerðina? | Sýnt viðskiptavinum hana. | Leiðrétt villurnar í henni. | Skrifað uppskriftir á hana.

making-a-case:
  title: Að færa rök
  patterns:
    adding-a-point:
      name: Að bæta við sterkara atriði
      shape: S V ekki aðeins … heldur líka …
      notes: not-only-with(ekki_aðeins,heldur_líka) word-for-this-sense(heldur,en)
    one-or-none:
      name: Annað af tvennu eða hvorugt
      shape:
        - annaðhvort … eða …
        - hvorki … né …
      notes: either-or-with(annaðhvort_…_eða) neither-nor-with(hvorki_…_né) single-negative(hvorki)
  sentences:
    adding-a-point.1:
      say: S þessi=this íbúð=apartment | V er=be | C ekki=not aðeins=only notaleg=cozy | Cb heldur=but-rather>but@not-only-with(ekki_aðeins,heldur_líka) [ líka=also ] ódýr=affordable .
      also:
        - ekki aðeins er þessi íbúð notaleg heldur líka ódýr.
        - þessi íbúð er ekki aðeins notaleg heldur ódýr líka.
        - þessi íbúð er ekki aðeins ódýr heldur líka notaleg.
      not: heldur > en @word-for-this-sense(heldur,en) / og / nema @fixed-pair(ekki_aðeins,heldur)
    adding-a-point.2:
      say: S sólarorka=solar+energy | V er=be | C ekki=not aðeins=only hreinni=clean+COMPARATIVE | Cb heldur=but-rather>but@not-only-with(ekki_aðeins,heldur_líka) [ líka=also ] ódýrari=cheap+COMPARATIVE | M en=than kol=coal .
      also:
        - S V C M Cb
        - ekki aðeins er sólarorka hreinni heldur líka ódýrari en kol.
        - sólarorka er ekki aðeins ódýrari heldur líka hreinni en kol.
    adding-a-point.3:
      say: S þú=you | V greindir=identify+PAST | X ekki=not aðeins=only | O vandamálið=problem+DEFINITE | L2 heldur=but-rather>but@not-only-with(ekki_aðeins,heldur_líka) | V2 fannst=find+PAST | X2 [ líka=also ] | O2 lausn=solution .
      clauses: 2=main
      also: (S V X / X V S) O L2 V2 (X2 O2)
      not: heldur fannst > en fannst @word-for-this-sense(heldur,en) / nema fannst @fixed-pair(ekki_aðeins,heldur) / heldur fann @verb-agrees
    adding-a-point.4:
      say: S bóluefni=vaccine+PLURAL | V vernda=protect | O ekki=not aðeins=only börnin=child+PLURAL+DEFINITE okkar=our | Ob heldur=but-rather>but@not-only-with(ekki_aðeins,heldur_líka) [ líka=also ] allt=whole samfélagið=community+DEFINITE .
      also:
        - bóluefni vernda ekki aðeins börnin okkar heldur líka samfélagið allt.
        - bóluefni vernda ekki aðeins börnin okkar heldur allt samfélagið líka.
        - ekki aðeins vernda bóluefni börnin okkar heldur líka allt samfélagið.
      not: heldur > en @word-for-this-sense(heldur,en) / eða / nema @fixed-pair(ekki_aðeins,heldur)
    adding-a-point.5:
      say: S hún=she | V er=be | C ekki=not aðeins=only vinnufélagi=colleague minn=my | Cb heldur=but-rather>but@not-only-with(ekki_aðeins,heldur_líka) [ líka=also ] nánasta=close-adj+SUPERLATIVE vinkona=friend:vinkona mín=my .
      also:
        - hún er ekki aðeins vinnufélagi minn heldur líka mín nánasta vinkona.
        - hún er ekki aðeins vinnufélagi minn heldur nánasta vinkona mín líka.
        - ekki aðeins er hún vinnufélagi minn heldur líka nánasta vinkona mín.
    one-or-none.1:
      say: S við=we | V getum=can | X annaðhvort=either@either-or-with(annaðhvort_…_eða) | Vb frestað=postpone+SUPINE | O ráðstefnunni=conference+DEFINITE | L2 eða=or | V2 haldið=hold-event+SUPINE | O2 hana=she>it | P2 á_netinu=online .
      clauses: 2=main
      also:
        - X V S Vb O L2 V2 O2 P2
        - S V Vb O L2 V2 O2 P2 ~X
      not: eða haldið > né haldið / heldur haldið @fixed-pair(annaðhvort,eða) / eða halda @verb-form-after(geta,SUPINE)
    one-or-none.2:
      say: S ég=i | V hef=have:hafa | O hvorki=neither@neither-nor-with(hvorki_…_né) tíma=time | Ob né=nor orku=energy | M í=in>for rifrildi=argument-quarrel .
      also:
        - ég hef hvorki orku né tíma í rifrildi.
        - hvorki hef ég tíma né orku í rifrildi.
      not: né > og / hvorki / nema @fixed-pair(hvorki,né)
    one-or-none.3:
      say: S þú=you | V getur=can | Vb skilað=submit+SUPINE | O umsókninni=application+DEFINITE [ þinni=your ] | X [ annaðhvort=either@either-or-with(annaðhvort_…_eða) ] | M á_netinu=online | Mb eða=or á_staðnum=in-person .
      also:
        - (S V X Vb O M Mb / O V S Vb X M Mb)
        - þú getur skilað umsókninni þinni annaðhvort á staðnum eða á netinu.
    one-or-none.4:
      say: S hvorki=neither@neither-nor-with(hvorki_…_né) seljandinn=seller+DEFINITE né=nor framleiðandinn=manufacturer+DEFINITE | V svaraði=answer+PAST | O kvörtun=complaint minni=my .
      also:
        - O V S
        - hvorki framleiðandinn né seljandinn svaraði kvörtun minni.
        - hvorki seljandinn né framleiðandinn svaraði minni kvörtun.
      not: né framleiðandinn svaraði > og framleiðandinn svaraði / hvorki framleiðandinn svaraði @fixed-pair(hvorki,né) / né framleiðandinn svaraði ekki @single-negative(hvorki)
    one-or-none.5:
      say: L@linker-takes-first-place(annaðhvort) annaðhvort=either@either-or-with(annaðhvort_…_eða) | V er=be | S þessi=this hitamælir=thermometer | C bilaður=faulty:bilaður | L2 eða=or | S2 þú=you | V2 ert=be>have með=with>have | O2 háan=high hita=fever .
      clauses: 2=main
      also:
        - S V L C L2 S2 V2 O2
        - annaðhvort ert þú með háan hita eða þessi hitamælir er bilaður.
        - S V C L2 S2 V2 O2 ~L
        - þú ert annaðhvort með háan hita eða þessi hitamælir er bilaður.
    story.1:
      say: S nýi=new eftirrétturinn=dessert+DEFINITE hans=his Toms=tom+GENITIVE | V inniheldur=contain | O ekki=not aðeins=only ferskjur=peach+PLURAL | Ob heldur=but-rather>but líka=also ólífur=olive+PLURAL .
    story.2:
      say: S hvorki=neither Mía=mia né=nor Leó=leo | V getur=can | Vb borðað=eat+SUPINE | O meira=more en=than eina=one skeið=spoonful .
    story.3:
      say: X í_hreinskilni_sagt=frankly | V@verb-second verðurðu=must+you | Xb annaðhvort=either | Vb að=INFINITIVE breyta=change | O uppskriftinni=recipe+DEFINITE | L2 eða=or | V2 finna=find | O2 hugrakkari=brave+COMPARATIVE vini=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: M dálítið=slightly:dálítið móðgaður=offended | V bætir=add | S Tom=tom | Vb við=add+PART | O svolitlu=some ediki=vinegar | L2 og=and | V2 ber=serve | O2 eftirréttinn=dessert+DEFINITE | V2b fram=serve+PART | C2 sem=as salat=salad .
      clauses: 2=main
    story.5:
      say: S vinir=friend+PLURAL hans=his | V borða=eat | O allt=everything | L2 og=and | V2 kalla=call-name | O2 hann=he | C2 snilling=genius .
      clauses: 2=main
  questions:
    - Hverju bætir Tom út í réttinn? | Ediki. | Hunangi. | Rjóma.
    - Hvað finnst Míu og Leó um salatið? | Þeim finnst það frábært. | Það er of súrt. | Það er of sætt.

adding-detail:
  title: Nánari lýsing
  patterns:
    owner-or-place:
      name: Að lýsa út frá eiganda eða stað
      shape:
        - O sem á O sem V …
        - O þar sem S V …
      notes: whose-with(sem_á) where-clause-with(þar_sem) word-for-this-sense(þar_sem,hvar)
    extra-information:
      name: Að bæta við upplýsingum í framhjáhlaupi
      shape: S , sem V … , V O
      notes: extra-information relative-with(sem) word-never-changes(sem)
  sentences:
    owner-or-place.1:
      say: S ég=i | V á=have | O vinnufélaga=colleague | L2 sem=RELATIVE@whose-with(sem_á) | V2 á=have>whose-link | O2 dóttur=daughter | L3 sem=RELATIVE | V3 spilar=play-music | O3 á=on selló=cello .
      clauses: 2=in-O 3=in-O2
      not: sem á dóttur > hver á dóttur @word-for-this-sense(sem,hver) / sem dóttur @word-needed(á) / sem á dóttir @object-case(ACCUSATIVE)
    owner-or-place.2:
      say: S þetta=this | V er=be | C bústaðurinn=cottage+DEFINITE | L2 þar_sem=where-link@where-clause-with(þar_sem) | S2 við=we | V2 eyddum=spend-time+PAST | O2 fyrsta=first sumrinu=summer+DEFINITE [ okkar=our ] | M2 saman=together .
      clauses: 2=in-C
      also: S V C L2 S2 V2 M2 O2
      not: þar_sem > þar @word-needed(sem) / hvert / þangað @where-clause-with(þar_sem)
    owner-or-place.3:
      say: S farþegar=passenger+PLURAL | L2 sem=RELATIVE@whose-with(sem_áttu) | V2 áttu=have+PAST>whose-link | O2 [ bókað=book-verb:bóka+PARTICIPLE ] flug=flight | L3 sem=RELATIVE | V3 var=PASSIVE+PAST | V3b aflýst=cancel+PARTICIPLE | V fá=receive | O bætur=compensation .
      clauses: 2=in-S 3=in-O2
      also: S L2 V2 O2 L3 V3b V3 V O
    owner-or-place.4:
      say: V veistu=know+you | O um=about stað=place | L2 þar_sem=where-link@where-clause-with(þar_sem) | S2 ég=i | V2 get=can | V2b leigt=rent-verb+SUPINE | O2 vespu=scooter ?
      clauses: 2=in-O
      not: þar_sem ég get > þar ég get @word-needed(sem) / hvert ég get @where-clause-with(þar_sem) / þar_sem get ég @subject-before-verb
    owner-or-place.5:
      say: S Leó=leo | V tók=take+PAST>interview-verb viðtal=job-interview>interview-verb | O við=with:við höfund=author | L2 sem=RELATIVE@relative-with(sem) | V2 náði=reach:ná+PAST>become | O2 metsölu=bestseller:metsala | M2 með=with fyrstu=first skáldsögu=novel sinni=his:sinn>whose-link@own-possessive(sinn) .
      clauses: 2=in-O
      also: Leó tók viðtal við höfund sem náði metsölu með sinni fyrstu skáldsögu.
    extra-information.1:
      say: S nágranni=neighbor minn=my , | L2 sem=RELATIVE@extra-information | V2 er=be | C2 verkfræðingur=engineer á_eftirlaunum=retired , | V gerði=repair+PAST við=repair+PART | O sjónaukann=telescope+DEFINITE minn=my .
      clauses: 2=in-S
      also: nágranni minn, verkfræðingur á eftirlaunum, gerði við sjónaukann minn.
      not: sem er > hver er @word-for-this-sense(sem,hver) / sem hann er @word-not-needed(hann) / sem eru @verb-agrees
    extra-information.2:
      say: S gamla=old myllan=mill+DEFINITE , | L2 sem=RELATIVE@extra-information | V2 stóð=stand+PAST>be | C2 tóm=empty | T2 í=for-duration>for áratugi=decade+PLURAL , | V er=be | T núna=now | C safn=museum .
      clauses: 2=in-S
      also: (S , L2 (V2 C2 T2 / T2 V2 C2) , V (T C) / T V S , L2 V2 C2 T2 , C)
      not: sem stóð > hvaða stóð @relative-with(sem) / sem hún stóð @word-not-needed(hún) / að stóð @word-for-this-sense(sem,að)
    extra-information.3:
      say: S frú_Novak=ms-novak , | L2 sem=RELATIVE@extra-information | V2 hrósar=praise | T2 sjaldan=seldom | O2 [ nokkrum=anyone ] , | V kallaði=call-name+PAST | O skissuna=sketch+DEFINITE mína=my | C meistaraverk=masterpiece .
      clauses: 2=in-S
      also: S , L2 T2 V2 O2 , V O C
    extra-information.4:
      say: S þetta=this efni=fabric , | L2 sem=RELATIVE@extra-information | S2 ég=i | V2 keypti=buy+PAST | P2 á=on>in Indlandi=india , | V var=PASSIVE+PAST | Vb litað=dye+PARTICIPLE | M í=in>by höndunum=hand+PLURAL+DEFINITE .
      clauses: 2=in-S
      not: sem ég keypti > ég keypti @word-needed(sem) / hvað ég keypti @relative-with(sem) / sem ég keypti það @word-not-needed(það)
    extra-information.5:
      say: S Leó=leo | V fer=go>return | T oft=often | Vb [ aftur=again>return ] | P til=to Kaíró=cairo , | L2 þar_sem=where-link@extra-information | S2 hann=he | V2 lærði=study+PAST | T2 eitt_sinn=once-formerly | O2 blaðamennsku=journalism .
      clauses: 2=in-P
      also: (S V T / T V S) Vb P , L2 S2 (V2 (T2 O2) / T2 V2 O2)
    story.1:
      say: S Mía=mia , | L2 sem=RELATIVE | V2 dýrkar=adore | O2 gamlar=old bækur=book+PLURAL , | V finnur=find | O ljósmynd=photo:ljósmynd | P í=in einni=one þeirra=they+GENITIVE | Pb á=at markaðnum=market+DEFINITE .
      clauses: 2=in-S
    story.2:
      say: S myndin=photo+DEFINITE>it | V sýnir=show | O unga=young konu=woman | P á=on verönd=porch hússins=house+DEFINITE+GENITIVE | L2 þar_sem=where-link | S2 herra_Silva=mr-silva | V2 býr=live .
      clauses: 2=in-P
    story.3:
      say: S Mía=mia | V fer_með=take-somewhere>bring | O myndina=photo+DEFINITE | R til=to herra_Silva=mr-silva , | L2 sem=RELATIVE | V2 horfir=gaze | M2 þegjandi=silently>silence | O2 á=at hana=she>it .
      clauses: 2=in-R
    story.4:
      say: S þetta=this | V er=be | C konan=wife+DEFINITE mín=my , | L2 en=but | S2 ég=i | V2 lánaði=lend+PAST | R2 einhverjum=someone | O2 uppáhaldsbókina=favorite+book+DEFINITE hennar=her>whose-link | T2 fyrir=ago fjörutíu=forty árum=year+PLURAL .
      clauses: 2=main
    story.5:
      say: T morguninn=morning+DEFINITE eftir=after>next | V finnur=find | S hann=he | O þá=that bók=book | P á=on veröndinni=porch+DEFINITE sinni=his:sinn , | M ásamt=with:ásamt miða=note frá=from Míu=mia .
  questions:
    - Hvað hafði orðið um bókina? | Herra Silva hafði lánað hana. | Konan hans hafði selt hana. | Þjófur hafði tekið hana.
    - Hvað finnur herra Silva morguninn eftir? | Uppáhaldsbók konu sinnar. | Aðra ljósmynd. | Gamalt bréf.

decisions:
  title: Ákvarðanir
  patterns:
    action-left-out:
      name: Að gera annað í staðinn eða sleppa einhverju
      shape:
        - í stað þess að V O V S …
        - S V O án þess að V O
      notes: instead-with(í_stað_þess_að) without-doing-with(án_þess_að) shared-subject
    preferring-an-action:
      name: Að taka eitt fram yfir annað
      shape: S vill frekar Vb en V …
      notes: preference-with(frekar_…_en) plain-verb-with(vilja)
  sentences:
    action-left-out.1:
      say: L2 í_stað=instead-of:í_stað@instead-with(í_stað_þess_að) þess=it | V2 að=INFINITIVE kaupa=buy | O2 nýja=new fartölvu=laptop | V gerði=repair+PAST | S ég=i | Vb við=repair+PART | O þá=that gömlu=old .
      also: S V Vb O L2 V2 O2
      not: gerði ég > ég gerði @verb-first-after-clause / gerðum ég @verb-agrees / gert ég @form-needed(PAST)
    action-left-out.2:
      say: S hann=he | V skrifaði=write+PAST>sign | Vb undir=under>sign | O leigusamninginn=lease+DEFINITE | L2 án=without@without-doing-with(án_þess_að) þess=it | V2 að=INFINITIVE ráðfæra=consult sig=REFLEXIVE | O2 við=with:við lögfræðing=lawyer .
      also: L2 V2 O2 V S Vb O
      not: án þess að > án að @word-needed(þess) / án þess @word-needed(að) / án það að @preposition-takes-case(án,GENITIVE)
    action-left-out.3:
      say: S við=we | V ættum=should+SUBJUNCTIVE | Vb að=INFINITIVE vinna=work>cooperate saman=together>cooperate | L2 í_stað=instead-of:í_stað@instead-with(í_stað_þess_að) þess=it | V2 að=INFINITIVE ásaka=blame | O2 hvert_annað=each-other:hver_annan .
      also: L2 V2 O2 V S Vb
    action-left-out.4:
      say: V geturðu=can+you | Vb skilið=understand+SUPINE | O þessa=this bíómynd=movie | L2 án=without@without-doing-with(án_þess_að) þess=it | V2 að=INFINITIVE lesa=read | O2 textann=subtitle+DEFINITE ?
      not: þess að lesa > að lesa @word-needed(þess) / lesandi @without-doing-with(án_þess_að) / þess að lesið @form-needed(INFINITIVE)
    action-left-out.5:
      say: L2 í_stað=instead-of:í_stað@instead-with(í_stað_þess_að) þess=it | V2 að=INFINITIVE selja=sell | O2 píanóið=piano+DEFINITE [ sitt=their:sinn ] | V gáfu=donate+PAST | S þau=they | O það=it | R [ til=to ] skóla=school .
      also:
        - S V O2 R L2 V2 O
        - í stað þess að selja píanóið sitt gáfu þau skóla það.
        - þau gáfu skóla píanóið sitt í stað þess að selja það.
    preferring-an-action.1:
      say: S ég=i | V vil=want>prefer | X frekar=rather>prefer@preference-with(frekar_…_en) | Vb ganga=walk | L2 en=than | V2 taka=take-transport | O2 troðfullan=crowded strætó=bus .
      also: (S V Vb X L2 V2 O2 / X V S Vb L2 V2 O2 / X L2 V2 O2 V S Vb)
      not: ganga en > geng en @one-verb-changes / ganga sem / ganga af @fixed-pair(frekar,en)
    preferring-an-action.2:
      say: Xb@question-particle-first(hvort) [ hvort=whether ] | V@verb-before-object viltu=want+you>prefer+you | X frekar=rather>prefer@preference-with(frekar) | Vb saxa=chop | O laukinn=onion+DEFINITE | L2 eða=or | V2@verb-first-no-subject skræla=peel | O2 kartöflurnar=potato+PLURAL+DEFINITE ?
      clauses: 2=main
      also:
        - Xb V X V2 O2 L2 Vb O
        - Xb V (Vb O L2 V2 O2 / V2 O2 L2 Vb O) ~X
    preferring-an-action.3:
      say: S margir=many starfsmenn=employee+PLURAL | V vilja=want>prefer | X frekar=rather>prefer@preference-with(frekar_…_en) | Vb vinna=work | P heima=at+home:heima | L2 en=than | V2 [ að=INFINITIVE ] ferðast=travel>commute | P2 til=to vinnu=work-noun>commute | T2 á=on hverjum=every degi=day .
      also:
        - S V (X Vb P / Vb P X) L2 V2 (P2 T2)
        - (X V S Vb P L2 V2 P2 T2 / X L2 V2 P2 T2 V S Vb P)
    preferring-an-action.4:
      say: S við=we | V viljum=want>prefer | X frekar=rather>prefer@preference-with(frekar_…_en) | Vb tapa=lose:tapa | O peningum=money | L2 en=than | V2 blekkja=deceive | O2 viðskiptavini=client+PLURAL [ okkar=our ] .
      also:
        - (S V Vb O X L2 V2 O2 / X V S Vb O L2 V2 O2 / X L2 V2 O2 V S Vb O)
        - við viljum frekar tapa peningum en blekkja okkar viðskiptavini.
      not: en blekkja > sem blekkja @fixed-pair(frekar,en) / en blekkjum / en blekkt @form-needed(INFINITIVE)
    preferring-an-action.5:
      say: S Sara=sara | V vill=want>prefer | X frekar=rather>prefer@preference-with(frekar_…_en) | Vb leysa=solve | O vandamál=problem+PLURAL | L2 en=than | V2 kvarta=complain | O2 yfir=over>about þeim=they .
      also: (S V Vb O X L2 V2 O2 / X V S Vb O L2 V2 O2)
      not: en kvarta > til kvarta @fixed-pair(frekar,en) / en kvartandi / en kvartað @form-needed(INFINITIVE)
    story.1:
      say: S virt=prestigious sjúkrahús=hospital í=in Kanada=canada | V býður=offer | R Söru=sara | O vel_launað=well-paid starf=job forstjóra=director+GENITIVE .
    story.2:
      say: L2 í_stað=instead-of:í_stað þess=it | V2 að=INFINITIVE fagna=celebrate | V sópar=sweep | S hún=she | O veröndina=terrace+DEFINITE | L3 án=without þess=it | V3 að=INFINITIVE segja=say | O3 orð=word .
    story.3:
      say: Xb í_hreinskilni_sagt=frankly | V vil=want>prefer | S ég=i | X frekar=rather>prefer | Vb sinna=treat-medically:sinna | O sjúklingum=patient+PLURAL | L2 en=than | V2 sitja=sit | P2 á=on>in fundum=meeting+PLURAL | T2 allan=all daginn=day+DEFINITE .
    story.4:
      say: L þá=then | V skulum=VOLITIONAL | S við=we | Vb vera_kyrr=stay | P í=in bænum=town+DEFINITE | L2 þar_sem=where-link | S2 þú=you | V2 ert=be | C2 hamingjusöm=happy:hamingjusamur .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V er=be | C fegin=relieved | L2 og=and | S2 Ómar=omar | V2 játar=confess | L3 að=that-clause | S3 hann=he | V3 hafi=AUXILIARY+SUBJUNCTIVE | X3 hvort_sem_er=anyway | V3b týnt=lose+SUPINE | O3 vegabréfunum=passport+PLURAL+DEFINITE þeirra=their .
      clauses: 2=main 3=O2
  questions:
    - Af hverju vill Sara ekki starfið? | Hún vill frekar sinna sjúklingum. | Launin eru lág. | Það er of kalt í Kanada.
    - Hvað játar Ómar? | Hann hefur týnt vegabréfunum. | Hann hefur keypt miðana. | Hann er flughræddur.

in-a-meeting:
  title: Á fundi
  patterns:
    said-or-believed:
      name: Hvað er sagt eða talið
      shape:
        - S er sagður Vc …
        - talið er að S V …
      notes: hearsay-with(er_sagður) hearsay-with(talið_er) verb-form-after(talið_er_að,SUBJUNCTIVE)
      forms:
        - hann er sagður, hún er sögð, það er sagt
        - það er talið → talið er
    recommending-and-insisting:
      name: Að mæla með og krefjast
      shape:
        - S mælir með að S V …
        - S krefst þess að S V …
      notes: demand-takes-form(SUBJUNCTIVE) that-clause-with(að)
      forms:
        - þú tekur → að þú takir
        - þeir eru → að þeir séu
  sentences:
    said-or-believed.1:
      say: S nýi=new forstjórinn=director+DEFINITE | V er=PASSIVE | Vb sagður=say+PARTICIPLE@hearsay-with(er_sagður) | Vc [ vera=be ] | C mjög=very kröfuharður=demanding .
      not: sagður vera > sagt vera @verb-agrees-gender / sagður að vera @word-not-needed(að) / segja vera @form-needed(PARTICIPLE)
    said-or-believed.2:
      say: Vb@verbs-together búist=expect+PARTICIPLE@hearsay-with(búist_er_við) | V er=PASSIVE | Vc við=expect+PART | L2 að=that-clause | S2 hagnaður=profit okkar=our | V2 aukist=rise+SUBJUNCTIVE | M2 verulega=significantly | T2 á=on næsta=next ári=year .
      clauses: 2=S
      also: (T2 V Vb Vc L2 S2 V2 M2 / Vb V Vc L2 T2 V2 S2 M2)
      not: aukist > eykst / aukast @verb-form-after(búist_er_við_að,SUBJUNCTIVE) / auki @transitive-pair(aukast,auka)
    said-or-believed.3:
      say: Vb@verbs-together talið=believe:telja+PARTICIPLE@hearsay-with(talið_er) | V er=PASSIVE | L2 að=that-clause | S2 gölluð=faulty snúra=cable | V2 hafi=AUXILIARY+SUBJUNCTIVE | V2b valdið=cause+SUPINE | O2 eldsvoðanum=fire-blaze+DEFINITE .
      clauses: 2=S
      not: hafi > hefur / hafa @verb-form-after(talið_er_að,SUBJUNCTIVE) / hafir @verb-agrees
    said-or-believed.4:
      say: S stórfyrirtækin=corporation+PLURAL+DEFINITE tvö=two | V eru=PASSIVE | Vb sögð=say+PARTICIPLE>report-verb@hearsay-with(eru_sögð) | Vc áforma=plan-verb:áforma | O samruna=merger .
    said-or-believed.5:
      say: Vb@verbs-together áætlað=estimate+PARTICIPLE@hearsay-with(áætlað_er) | V er=PASSIVE | L2 að=that-clause | S2 verkefnið=project+DEFINITE | V2 taki=take-time+SUBJUNCTIVE | O2 áratug=decade .
      clauses: 2=S
    recommending-and-insisting.1:
      say: S ég=i | V mæli_með=recommend | Ob [ því=it ] | L2 að=that-clause | S2 þú=you | V2 takir=take+SUBJUNCTIVE>make@demand-takes-form(SUBJUNCTIVE) | O2 öryggisafrit=backup af=of gögnunum=data+DEFINITE [ þínum=your ] .
      clauses: 2=O
      not: takir > tekur / taktu @demand-takes-form(SUBJUNCTIVE) / taki @verb-agrees
    recommending-and-insisting.2:
      say: S frú_Novak=ms-novak | V krefst=insist | Ob þess=it@verb-takes-case(krefjast,GENITIVE) | L2 að=that-clause | S2 allir=all>every starfsmenn=employee+PLURAL | V2 séu=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | C2 stundvísir=punctual .
      clauses: 2=O
      also: frú Novak krefst þess að starfsmenn séu allir stundvísir.
      not: séu > eru / vera @demand-takes-form(SUBJUNCTIVE) / sé @verb-agrees
    recommending-and-insisting.3:
      say: S ég=i | V legg_til=suggest | L2 að=that-clause | S2 við=we | V2 frestum=postpone+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 auglýsingaherferðinni=advertising+campaign+DEFINITE | T2 til=to>until vors=spring .
      clauses: 2=O
    recommending-and-insisting.4:
      say: S verkamennirnir=worker+PLURAL+DEFINITE | V kröfðust=demand+PAST | Ob þess=it | L2 að=that-clause | S2 fyrirtækið=company+DEFINITE | V2 hækkaði=raise+PAST+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 laun=wage þeirra=their .
      clauses: 2=O
      not: þess > það / því / þetta @verb-takes-case(krefjast,GENITIVE)
    recommending-and-insisting.5:
      say: V mælirðu=recommend+you með=recommend+PART | Ob [ því=it ] | L2 að=that-clause | S2 ég=i | V2 leiti=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) | O2 að=for:að öðrum=other birgi=supplier ?
      clauses: 2=O
    story.1:
      say: S nýi=new viðskiptavinurinn=client+DEFINITE , auðugur=wealthy bankamaður=banker , | V er=PASSIVE | Vb sagður=say+PARTICIPLE | Vc hata=hate | O að=INFINITIVE bíða=wait .
    story.2:
      say: S ég=i | V krefst=insist | Ob þess=it | L2 að=that-clause | S2 þú=you | V2 verðir=be:verða+SUBJUNCTIVE | P2 hér=here | T2 á_slaginu=precisely:á_slaginu níu=nine | T2b á_morgun=tomorrow .
      clauses: 2=O
    story.3:
      say: S Mía=mia | V kemur=arrive | T tuttugu=twenty mínútum=minute+PLURAL of=too seint=late-adv | L2 og=and | V2 gengur=walk>enter | M2 taugaóstyrk=nervously:taugaóstyrkur | P2 inn_í=into tómt=empty fundarherbergi=conference-room .
      clauses: 2=main
    story.4:
      say: V höfum=AUXILIARY | S við=we | Vb misst=lose:missa+SUPINE | O viðskiptavininn=client+DEFINITE | M út_af=because-of:út_af mér=i ?
    story.5:
      say: X það=PLACEHOLDER | V er=be | S von=expect:eiga_von_á | O á=on honum=he | T klukkan=oclock tíu=ten , | L2 en=but | S2 ég=i | V2 sagði=say+PAST | O2 níu=nine | L3 af_því_að=because | S3 ég=i | V3 þekki=know-person>know | O3 þig=you | M3 vel=well .
      clauses: 2=main 3=under-2
  questions:
    - Hversu seint kemur Mía? | Tuttugu mínútum of seint. | Fimm mínútum of seint. | Klukkutíma of seint.
    - Af hverju er viðskiptavinurinn ekki á staðnum? | Fundurinn byrjar seinna. | Hann er farinn. | Hann missti af lestinni.

two-sides:
  title: Tvær hliðar
  patterns:
    contrasting-facts:
      name: Að stilla upp andstæðum
      shape: S V … en S V hins vegar …
      notes: whereas-with(en) whereas-with(hins_vegar) adverb-after-verb
    despite-obstacles:
      name: Það sem gildir þrátt fyrir hindrun
      shape:
        - þrátt fyrir M V S …
        - S V … jafnvel þótt S V …
      notes: despite-with(þrátt_fyrir) preposition-takes-case(þrátt_fyrir,ACCUSATIVE) even-if-with(jafnvel_þótt) verb-form-after(þótt,SUBJUNCTIVE)
  sentences:
    contrasting-facts.1:
      say: S Ómar=omar | V er=be | C bjartsýnn=optimistic>optimist | L2 en=whereas@whereas-with(en) | S2 konan=wife+DEFINITE hans=his | V2 er=be | X2 hins_vegar=however | C2 svartsýn=pessimist:svartsýnn .
      clauses: 2=main
      also:
        - (S V C L2 X2 V2 S2 C2 / S2 V C2 L2 (S V2 X2 / X2 V2 S) C)
        - (S V C L2 S2 V2 C2 / S2 V C2 L2 S V2 C) ~X2
        - (S V C L2 S2 X2 C2 / S2 V C2 L2 S X2 C) ~V2
        - (S V C L2 S2 C2 / S2 V C2 L2 S C) ~V2 ~X2
        - S V C , (S2 V2 X2 / X2 V2 S2) C2 ~L2
      not: en konan hans er > heldur konan hans er @word-for-this-sense(en,heldur) / en er konan hans @linker-between-clauses / en konan sín er @form-of-word(hann,hans)
    contrasting-facts.2:
      say: S ég=i | V er=be>like | C hrifin=like:vera_hrifinn_af | M af=of nútímabyggingarlist=contemporary+architecture | L2 en=whereas@whereas-with(en) | S2 eldri_bróðir=older-brother minn=my | V2 kýs=choose:kjósa>prefer | X2 [ frekar=rather>prefer ] | O2 miðaldakastala=medieval+castle+PLURAL .
      clauses: 2=main
      also: S2 V2 X2 O2 L2 S V C M
    contrasting-facts.3:
      say: E íbúum=resident+PLURAL+DATIVE>population@verb-takes-case(fjölga,DATIVE) | V fjölgar=grow:fjölga | P í_þéttbýli=urban | L2 en=whereas@whereas-with(en) | V2 fækkar=shrink:fækka | X2 [ hins_vegar=however ] | P2 í_dreifbýli=rural .
      clauses: 2=main
      also:
        - (E P V / P V E / E V P) L2 (V2 X2 P2 / X2 V2 P2 / P2 V2 X2)
        - E V2 P2 L2 V X2 P
    contrasting-facts.4:
      say: S þú=you | V ert=be>have með=with>have | O föst=fixed laun=salary | L2 en=whereas@whereas-with(en) | S2 tekjur=income mínar=my | V2 breytast=change-intransitive | X2 hins_vegar=however | T2 í=in hverjum=every mánuði=month .
      clauses: 2=main
      also:
        - S V O L2 X2 V2 S2 T2
        - (S V O L2 (S2 V2 T2 / T2 V2 S2) / S2 V2 T2 L2 S V O) ~X2
        - S V O , (S2 V2 X2 / X2 V2 S2) T2 ~L2
        - þú ert með föst laun en mínar tekjur breytast hins vegar í hverjum mánuði.
        - þú ert með föst laun en mínar tekjur breytast í hverjum mánuði.
        - þú ert með föst laun en hins vegar breytast mínar tekjur í hverjum mánuði.
        - tekjur mínar breytast í hverjum mánuði en þú ert hins vegar með föst laun.
      not: en tekjur mínar breytast hins_vegar > heldur tekjur mínar breytast hins_vegar @word-for-this-sense(en,heldur) / en hins_vegar tekjur mínar breytast @verb-second / en tekjur mínar breyta hins_vegar @transitive-pair(breytast,breyta)
    contrasting-facts.5:
      say: S uglur=owl+PLURAL | V veiða=hunt | T venjulega=usually | Tb á=at nóttunni=night+DEFINITE | L2 en=whereas@whereas-with(en) | S2 ernir=eagle+PLURAL | V2 [ veiða=hunt ] | T2 á=on>in daginn=daytime+DEFINITE .
      clauses: 2=main
      also: ((T V S Tb / Tb V S T) L2 S2 V2 T2 / S2 V T2 L2 S V2 T Tb)
      not: en ernir veiða > heldur ernir veiða @word-for-this-sense(en,heldur) / en veiða ernir @linker-between-clauses / en ernir veiðir @verb-agrees
    despite-obstacles.1:
      say: M þrátt_fyrir=despite@despite-with(þrátt_fyrir) mikla=heavy-intense rigningu=rain | V kláraði=finish+PAST | S hún=she | O fyrsta=first maraþonið=marathon+DEFINITE sitt=her:sinn .
      also: S V (O M)
      not: mikla rigningu kláraði hún > mikla rigningu hún kláraði @verb-second / mikilli rigningu kláraði hún / mikil rigning kláraði hún @preposition-takes-case(þrátt_fyrir,ACCUSATIVE)
    despite-obstacles.2:
      say: S ég=i | V held=continue | Vb áfram=continue+PART | Vc að=INFINITIVE skrifa=write | L2 [ jafnvel=even ] þótt=although>even-if@even-if-with(jafnvel_þótt) | S2 enginn=nobody | V2 gefi=publish+SUBJUNCTIVE | V2b út=publish+PART | O2 skáldsöguna=novel+DEFINITE mína=my .
      also: (S V Vb Vc L2 S2 V2 O2 V2b / L2 S2 V2 (V2b O2) V S Vb Vc)
      not: gefi > gefur / gefa @verb-form-after(þótt,SUBJUNCTIVE) / gefir @verb-agrees
    despite-obstacles.3:
      say: M þrátt_fyrir=despite@despite-with(þrátt_fyrir) lág=modest-small eftirlaun=pension | V hjálpar=help | S hann=he | O nágrönnum=neighbor+PLURAL sínum=his:sinn | T alltaf=always | Mb af_örlæti=generously .
      also:
        - (M V S T O Mb / S V (O T) Mb M)
        - S V M T O Mb
    despite-obstacles.4:
      say: S þið=you-plural | V verðið=must | Vb að=INFINITIVE hlýða=obey | O reglunum=rule+PLURAL+DEFINITE | L2 [ jafnvel=even ] þótt=although>even-if@even-if-with(jafnvel_þótt) | S2 þær=they | V2 virðist=seem+SUBJUNCTIVE | C2 fáránlegar=absurd .
      also: L2 S2 V2 C2 V S Vb O
      not: þótt þær virðist > þótt þær virðast @verb-form-after(þótt,SUBJUNCTIVE) / þrátt_fyrir þær virðist @word-for-this-sense(þótt,þrátt_fyrir) / þótt virðist þær @subject-before-verb
    despite-obstacles.5:
      say: M þrátt_fyrir=despite@despite-with(þrátt_fyrir) nokkur=several áföll=setback:áfall+PLURAL | V erum=be | S við=we | T enn=still | C bjartsýn=optimistic | Mb á=on>about útkomuna=outcome+DEFINITE .
      also: (S V T C Mb M / S V M T C Mb)
    story.1:
      say: S Nína=nina | V vill=want | Vb horfa=watch | O á=on stjörnurnar=star+PLURAL+DEFINITE | L2 en=whereas | S2 Leó=leo | V2 vill=want | X2 hins_vegar=however | V2b vera_kyrr=stay | P2 við=next-to arininn=fireplace+DEFINITE .
      clauses: 2=main
    story.2:
      say: S ég=i | V fer=go | P upp=up á=on hæðina=hill+DEFINITE | L2 jafnvel_þótt=even-if | S2 ég=i | V2 þurfi=need+SUBJUNCTIVE>must | V2b að=INFINITIVE fara=go | M2 ein=alone .
    story.3:
      say: M þrátt_fyrir=despite ískaldan=icy vindinn=wind+DEFINITE | V ber=carry | S Leó=leo | O sjónaukann=telescope+DEFINITE hennar=her | L2 og=and | V2 nöldrar=grumble | T2 stöðugt=constantly .
      clauses: 2=main
    story.4:
      say: P á=at toppnum=top+DEFINITE | V horfir=look | S hann=he | Pb í_gegnum=through sjónaukann=telescope+DEFINITE | L2 og=and | V2 tekur_andköf=gasp | M2 af=of>in undrun=amazement .
      clauses: 2=main
    story.5:
      say: T tveimur=two klukkutímum=hour+PLURAL seinna=later | V dauðlangar=want:dauðlanga+desperately | E Nínu=nina | P heim=home:heim | L2 en=whereas | S2 Leó=leo | V2 neitar=refuse | V2b að=INFINITIVE fara=leave .
      clauses: 2=main
  questions:
    - Hvað gerir Leó á leiðinni upp? | Hann ber sjónaukann. | Hann syngur lag. | Hann tekur myndir.
    - Hver vill fara heim í lokin? | Nína. | Leó. | Þau bæði.
