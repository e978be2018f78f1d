imagining:
  title: Ce-ar fi dacă
  patterns:
    unreal-condition:
      name: Cum îți închipui altă situație
      shape: dacă aș V O , aș V O
      notes: unreal-condition-with(dacă_aș_avea) unreal-result-with(aș) verb-form-after(aș,INFINITIVE)
      forms:
        - aș, ai, ar, am, ați, ar
        - am → aș avea
        - este → ar fi
    making-wishes:
      name: Cum exprimi o dorință
      shape:
        - aș vrea să V
        - S ar vrea ca S să V
      notes: wish-with(aș_vrea_să) subjunctive-for-unreal
      forms:
        - am timp → aș vrea să am timp
        - Tom vine → aș vrea ca Tom să vină
  sentences:
    unreal-condition.1:
      say: L2 dacă=if | V2 aș=CONDITIONAL+i@unreal-condition-with(aș_avea) avea=have | O2 mai=COMPARATIVE>more mult=much timp=time , | V aș=CONDITIONAL+i@unreal-result-with(aș) învăța=learn | O încă=still>other o=INDEFINITE limbă=language .
      also:
        - V O L2 V2 O2
        - dacă aș avea timp mai mult, aș învăța încă o limbă.
      not: aș avea > aș am / aș avut @verb-form-after(aș,INFINITIVE) / avea aș @word-before-word(aș,avea)
    unreal-condition.2:
      say: O ce=what | V ai=CONDITIONAL+you@unreal-result-with(ai_face) face=do | L2 dacă=if | V2 ai=CONDITIONAL+you fi=be | C2 milionar=millionaire ?
      also: L2 V2 C2 , O V
      not: ai fi > ai ești / ai fii @verb-form-after(ai,INFINITIVE) / să fii @form-needed(CONDITIONAL)
    unreal-condition.3:
      say: L2 dacă=if | S2 salariile=salary+PLURAL+DEFINITE [ noastre=our ] | V2 ar=CONDITIONAL@unreal-condition-with(ar_fi) fi=be | C2 mai=COMPARATIVE>more mari=big>high , | V am=CONDITIONAL+we@unreal-result-with(am_cumpăra) cumpăra=buy | O un=INDEFINITE apartament=apartment mai=COMPARATIVE>more mare=big .
      also:
        - V O L2 (S2 V2) C2 / L2 V2 S2 C2 , V O
        - L2 V2 C2 S2 , V O / V O L2 V2 C2 S2
    unreal-condition.4:
      say: S bicicliștii=cyclist+PLURAL+DEFINITE | V s-ar=REFLEXIVE+CONDITIONAL@unreal-result-with(s-ar) simți=feel:a_se_simți | C mai=COMPARATIVE>more în_siguranță=safe:în_siguranță | L2 dacă=if | S2 acest=this tunel=tunnel | V2 ar=CONDITIONAL avea=have | O2 [ un=INDEFINITE ] iluminat=lighting mai=COMPARATIVE>more bun=good .
      also:
        - L2 (S2 V2) O2 , S V C
        - S V C L2 V2 S2 O2 / S , L2 S2 V2 O2 , V C
    unreal-condition.5:
      say: L2 dacă=if | S2 albinele=bee+PLURAL+DEFINITE | V2 ar=CONDITIONAL@unreal-condition-with(ar_dispărea) dispărea=disappear , | S multe=many specii=species+PLURAL de=of plante=plant+PLURAL | X nu=not | V ar=CONDITIONAL supraviețui=survive .
      also:
        - L2 V2 S2 , S X V / S X V L2 (S2 V2)
        - L2 (S2 V2) , X V S
      not: ar dispărea > ar dispar / ar dispărut @verb-form-after(ar,INFINITIVE) / aș dispărea @verb-agrees
    making-wishes.1:
      say: V aș=CONDITIONAL+i vrea=want>wish@wish-with(aș_vrea_să) | V2 să=SUBJUNCTIVE am=have+i | O2 mai=COMPARATIVE>more multă=much energie=energy | T2 dimineața=morning+DEFINITE .
      clauses: 2=O
      also:
        - T2 V V2 O2 / V (T2 V2) O2
        - V V2 T2 O2
        - aș vrea să am energie mai multă dimineața.
      not: să am > că am @word-for-this-sense(să,că) / să aveam / să avea @verb-form-after(să,SUBJUNCTIVE)
    making-wishes.2:
      say: V aș=CONDITIONAL+i vrea=want>wish@wish-with(aș_vrea) | V2@content-after-verb să=SUBJUNCTIVE nu=not sforăie=snore | M2 atât_de=so-degree tare=loudly | S2 colega=roommate+FEMININE+DEFINITE [ mea=my ] de_cameră=roommate+PART .
      clauses: 2=O
      also: V V2 S2 M2 / S2 V V2 M2
      not: să nu sforăie > nu să sforăie @word-before-word(să,nu) / că nu sforăie @word-for-this-sense(să,că) / să nu sforăia @verb-form-after(să,SUBJUNCTIVE)
    making-wishes.3:
      say: S Sara=sara | V și-ar=REFLEXIVE+CONDITIONAL dori=wish@wish-with(și-ar_dori) | L2 ca=that-clause:ca@fixed-pair(ca,să) | S2 programul=schedule+DEFINITE [ ei=her ] de_la=from>at spital=hospital | V2 să=SUBJUNCTIVE fie=be | C2 mai=COMPARATIVE>more flexibil=flexible .
      clauses: 2=O
      also: S V V2 C2 S2 ~L2
      not: să fie > să este / să era @verb-form-after(să,SUBJUNCTIVE) / fie @fixed-pair(ca,să)
    making-wishes.4:
      say: V am=CONDITIONAL+we vrea=want>wish@wish-with(am_vrea_să) | V2 să=SUBJUNCTIVE poți=can+you | V2b vedea=see+INFINITIVE | O2 curcubeul=rainbow+DEFINITE acesta=this | M2 [ împreună=together ] cu=with noi=we .
      clauses: 2=O
      also: V V2 V2b M2 O2
    making-wishes.5:
      say: V vă=REFLEXIVE+you doriți=wish+POLITE@wish-with(a-și_dori_să) | T vreodată=ever | V2 să=SUBJUNCTIVE locuiți=live+you+POLITE | P2 într-o=in+INDEFINITE suburbie=suburb liniștită=quiet ?
      clauses: 2=O
    story.1:
      say: M obosit=tired și=and posomorât=gloomy , | S Tom=tom | V curăță=peel:a_curăța | O cartofi=potato+PLURAL | P în=in bucătăria=kitchen+DEFINITE lui=his încinsă=hot:încins .
    story.2:
      say: V aș=CONDITIONAL+i vrea=want>wish | V2 să=SUBJUNCTIVE am=have+i | O2 un=INDEFINITE iaht=yacht | M2 în_loc_de=instead-of restaurant=restaurant .
      clauses: 2=O
    story.3:
      say: L2 dacă=if | V2 ai=CONDITIONAL+you avea=have | O2 un=INDEFINITE iaht=yacht , | O ce=what | V ai=CONDITIONAL+you face=do | T toată=all ziua=day+DEFINITE ?
    story.4:
      say: V aș=CONDITIONAL+i naviga=sail | P până=until la=to o=INDEFINITE insulă=island | L2 și=and | V2 le-~=they+DATIVE aș=CONDITIONAL+i găti=cook | R2 sătenilor=villager+PLURAL+DATIVE | O2 tocană=stew de=of pește=fish .
      clauses: 2=main
    story.5:
      say: X felicitări=congratulations , | T tocmai=just | V ai=PAST+you deschis=open | O încă=still>other un=INDEFINITE restaurant=restaurant !
  questions:
    - Ce face Tom în timp ce visează? | Curăță cartofi. | Spală vase. | Coace pâine.
    - Ce ar face Tom pe insulă? | Ar găti pentru oameni. | Ar dormi pe plajă. | Ar construi o casă.

regrets:
  title: Regrete
  patterns:
    unreal-past:
      name: Cum îți închipui alt trecut
      shape: dacă aș fi V , aș fi V O
      notes: unreal-past-with(aș_fi) verb-form-after(aș_fi,PARTICIPLE)
      forms:
        - aș pleca → aș fi plecat
        - ar veni → ar fi venit
        - dacă aș fi știut, aș fi venit → dacă știam, veneam
    past-mistakes:
      name: Ce ar fi trebuit făcut
      shape: S ar fi trebuit să V O
      notes: should-have-with(ar_fi_trebuit_să) word-never-changes(ar_fi_trebuit)
      forms: ar trebui să citesc → ar fi trebuit să citesc
  sentences:
    unreal-past.1:
      say: L2 dacă=if | V2 aș=CONDITIONAL+i fi=PERFECT@unreal-past-with(aș_fi_plecat) plecat=leave | T2 mai=COMPARATIVE>more devreme=early , | V aș=CONDITIONAL+i fi=PERFECT prins=catch-transport | O trenul=train+DEFINITE .
      also: V O L2 V2 T2
      not: fi plecat > avea plecat @unreal-past-with(aș_fi_plecat) / fi plecând @verb-form-after(aș_fi,PARTICIPLE) / plecat @word-needed(fi)
    unreal-past.2:
      say: L2 dacă=if | V2 ai=CONDITIONAL+you fi=PERFECT@unreal-past-with(ai_fi_urmat) urmat=follow | O2 rețeta=recipe+DEFINITE , | S clătitele=pancake+PLURAL+DEFINITE | X nu=not | V s-ar=REFLEXIVE+CONDITIONAL fi=PERFECT ars=burn-intransitive .
      also:
        - L2 V2 O2 , X V S / (S X-V) L2 V2 O2
        - S , L2 V2 O2 , X V
      not: fi ars > fi arse @word-never-changes(ars) / avea ars @unreal-past-with(s-ar_fi_ars) / ars @word-needed(fi)
    unreal-past.3:
      say: V am=CONDITIONAL+we fi=PERFECT@unreal-past-with(am_fi_ajuns) ajuns=arrive | T mai=COMPARATIVE>more repede=quickly>soon | L2 dacă=if | V2 am=CONDITIONAL+we fi=PERFECT ales=choose | O2 [ un=INDEFINITE ] alt=other traseu=route .
      also: L2 V2 O2 , V T
    unreal-past.4:
      say: L2 dacă=if | X2 nu=not | V2 ar=CONDITIONAL fi=PERFECT@unreal-past-with(ar_fi_venit) venit=come | S2 elicopterul=helicopter+DEFINITE , | S marinarii=sailor+PLURAL+DEFINITE | V s-ar=REFLEXIVE+CONDITIONAL fi=PERFECT înecat=drown .
      also: L2 (S2 X2-V2) , (S V) / (S V) L2 (S2 X2-V2)
      not: fi înecat > fi înecați @word-never-changes(înecat) / fost înecat @unreal-past-with(s-ar_fi_înecat) / înecat @word-needed(fi)
    unreal-past.5:
      say: V ar=CONDITIONAL fi=PERFECT@unreal-past-with(ar_fi_demisionat) demisionat=resign | S [ ea=she ] | L2 dacă=if | S2 angajatorul=employer+DEFINITE | V2 ar=CONDITIONAL fi=PERFECT plătit=pay | O2 ~-o=she+ACCUSATIVE | M2 mai_mult=more ?
      also:
        - (V S) L2 (S2 V2-O2) M2 / L2 (S2 V2-O2) M2 , (V S)
        - (V S) L2 V2 O2 M2 S2 / L2 V2 O2 M2 S2 , (V S)
    past-mistakes.1:
      say: V ar=CONDITIONAL fi=PERFECT trebuit=must>should@should-have-with(ar_fi_trebuit) | Vb să=SUBJUNCTIVE citesc=read+i | O contractul=contract+DEFINITE | M mai=COMPARATIVE>more atent=carefully:atent .
      also: V Vb M O
      not: ar fi trebuit > aș fi trebuit @word-never-changes(ar_fi_trebuit) / ar avea trebuit @should-have-with(ar_fi_trebuit) / ar trebuit @word-needed(fi)
    past-mistakes.2:
      say: V ar=CONDITIONAL fi=PERFECT trebuit=must>should@should-have-with(ar_fi_trebuit) | Vb să=SUBJUNCTIVE consultați=consult+you+POLITE | O un=INDEFINITE medic=doctor | L2 înainte=before | V2 să=SUBJUNCTIVE luați=take-medicine | O2 acest=this medicament=medicine>medication .
      also: L2 V2 O2 , V Vb O
    past-mistakes.3:
      say: X nu=not | V ar=CONDITIONAL fi=PERFECT trebuit=must>should@should-have-with(nu_ar_fi_trebuit) | Vb să=SUBJUNCTIVE [ ne=we+DATIVE>our ] cheltuim=spend+we | O toate=all economiile=savings+DEFINITE | M pe=on mobilă=furniture .
      also:
        - X V Vb M O
        - ar fi trebuit să nu ne cheltuim toate economiile pe mobilă.
        - ar fi trebuit să nu ne cheltuim pe mobilă toate economiile.
      not: nu ar fi > ar nu fi / ar fi nu @negation-before-verb / nu am fi @word-never-changes(ar_fi_trebuit)
    past-mistakes.4:
      say: S producătorul=manufacturer+DEFINITE | V ar=CONDITIONAL fi=PERFECT trebuit=must>should@should-have-with(ar_fi_trebuit) | Vb să=SUBJUNCTIVE avertizeze=warn | O clienții=customer+PLURAL+DEFINITE | M cu_privire_la=with-regard-to>about cablurile=cable+PLURAL+DEFINITE defecte=faulty .
      not: să avertizeze > să avertizat / să avertizează @verb-form-after(să,SUBJUNCTIVE) / avertizeze @word-needed(să)
    past-mistakes.5:
      say: X@question-particle-first(oare) [ oare=QUESTION ] | V ar=CONDITIONAL fi=PERFECT trebuit=must>should@should-have-with(ar_fi_trebuit) | Vb să=SUBJUNCTIVE răspund=respond+i | M mai=COMPARATIVE>more calm=calmly | O la=to criticile=criticism+PLURAL+DEFINITE ei=her ?
      also:
        - (X V) Vb (M O)
        - V Vb (M O) , X
    story.1:
      say: S domnul_Silva=mr-silva | V se=REFLEXIVE întoarce=return | P dintr-o=from:din+INDEFINITE călătorie=trip lungă=long | L2 și=and | V2 își=REFLEXIVE+DATIVE>his găsește=find | O2 grădina=garden+DEFINITE | C2@complement-after-object plină=full de=of buruieni=weed+PLURAL .
      clauses: 2=main
    story.2:
      say: Xb îmi_pare_rău=sorry:îmi_pare_rău , | X nu=not | V ar=CONDITIONAL fi=PERFECT trebuit=must>should | Vb să=SUBJUNCTIVE vă=you+DATIVE+POLITE>your neglijez=neglect+i | O grădina=garden+DEFINITE .
    story.3:
      say: T apoi=then | V descoperă=discover+they | O un=INDEFINITE dovleac=pumpkin enorm=enormous | P în_spatele=behind gardului_viu=hedge+GENITIVE .
    story.4:
      say: L2 dacă=if | V2 aș=CONDITIONAL+i fi=PERFECT fost=be | P2 aici=here , | V aș=CONDITIONAL+i fi=PERFECT smuls=remove:a_smulge | O planta=plant+DEFINITE aceasta=this | M împreună=together cu=with buruienile=weed+PLURAL+DEFINITE .
    story.5:
      say: S dovleacul=pumpkin+DEFINITE | V câștigă=win | O un=INDEFINITE premiu=prize , | L2 iar=and:iar | S2 Omar=omar | V2 își=REFLEXIVE>self spune=say>call-name | T2 acum=now | M2 cu_mândrie=proudly | C2 grădinar=gardener .
      clauses: 2=main
  questions:
    - Unde crește dovleacul? | În spatele gardului viu. | Lângă poartă. | Sub o bancă.
    - De ce a supraviețuit dovleacul? | Omar a neglijat grădina. | Omar l-a udat zilnic. | Domnul Silva l-a acoperit.

getting-things-done:
  title: Treburi de rezolvat
  patterns:
    having-things-done:
      name: Când altcineva face treaba pentru tine
      shape:
        - S a dat O la reparat
        - S pune pe cineva să V O
      notes: have-done-with(a_da_la) verb-form-after(la,SUPINE)
      forms:
        - a repara → a da la reparat
        - a traduce → a da la tradus
        - a zugrăvi → a chema pe cineva să zugrăvească
    making-and-letting:
      name: Cum faci sau lași pe cineva să acționeze
      shape:
        - S O face să V
        - S O lasă să V
      notes: causative-with(a_face_să) permission-with(a_lăsa_să)
      forms:
        - râd → mă face să râd
        - lucrez → mă pune să lucrez
        - plec → mă lasă să plec
  sentences:
    having-things-done.1:
      say: V [ mi-~=i+DATIVE>my ] am=PAST+i dat=give@have-done-with(a_da_la_reparat) | O laptopul=laptop+DEFINITE | M la=to reparat=repair+SUPINE | P la=at un=INDEFINITE magazin=store [ de=LINKER ] lângă=next-to>near piață=market .
      also:
        - V M O P / V O P M
        - mi-am reparat laptopul la un magazin de lângă piață.
      not: la reparat > la repara / la repară @verb-form-after(la,SUPINE) / să reparat @have-done-with(a_da_la_reparat)
    having-things-done.2:
      say: T săptămâna=week+DEFINITE viitoare=next:viitor | V chemăm=call:a_chema+we@have-done-with(a_chema_pe_cineva_să) | O pe=OBJECT cineva=someone | V2 să=SUBJUNCTIVE zugrăvească=paint:a_zugrăvi | O2 tavanul=ceiling+DEFINITE bucătăriei=kitchen+GENITIVE .
      also: V (O T) V2 O2 / V O V2 O2 T
    having-things-done.3:
      say: P unde=where | V pot=can+i | Vb să=SUBJUNCTIVE [ ~-mi=i+DATIVE>my ] dau=give@have-done-with(a_da_la_tradus) | O diploma=diploma+DEFINITE | M la=to tradus=translate+SUPINE | Mb în=into engleză=english ?
      also:
        - P V Vb M (O Mb)
        - unde pot traduce diploma în engleză?
        - unde pot traduce în engleză diploma?
      not: la tradus > la traduce / la tradusă @verb-form-after(la,SUPINE) / tradus @word-needed(la)
    having-things-done.4:
      say: V ar=CONDITIONAL trebui=must>should | Vb să=SUBJUNCTIVE puneți=put+you+POLITE@have-done-with(a_pune_pe_cineva_să) | O pe=OBJECT cineva=someone | V2 să=SUBJUNCTIVE [ vă=you+DATIVE>your ] curețe=clean-verb | O2 hornul=chimney+DEFINITE | T2 înainte=before de=of iarnă=winter .
      clauses: 2=Ob
      also:
        - T2 , V Vb O V2 O2 / V Vb O V2 T2 O2
        - V Vb O T2 V2 O2 / V , T2 , Vb O V2 O2
    having-things-done.5:
      say: S doamna_Novak=ms-novak | V a=PAST dat=give@have-done-with(a_da_la_tipărit) | M la=to tipărit=print+SUPINE | O broșuri=brochure+PLURAL noi=new | Mb pentru=for conferință=conference .
      also:
        - S V O (M Mb) / Mb , S V (M O) / S V M Mb O
        - doamna Novak a dat la tipărit noi broșuri pentru conferință.
        - pentru conferință, doamna Novak a dat la tipărit noi broșuri.
        - doamna Novak a dat noi broșuri la tipărit pentru conferință.
      not: la tipărit > la tipări / la tipărite @verb-form-after(la,SUPINE) / tipărit @word-needed(la)
    making-and-letting.1:
      say: S clientul=client+DEFINITE | O ne-~=we+ACCUSATIVE | V a=PAST pus=put>CAUSATIVE@causative-with(a_pune_să) | V2 să=SUBJUNCTIVE schimbăm=change+we | O2 designul=design+DEFINITE | T2 de=LINKER trei=three ori=time-occasion:oară+PLURAL .
      clauses: 2=Ob
      also:
        - S O V (T2 V2) O2 / T2 O V S V2 O2
        - O V S V2 (O2 T2)
      not: să schimbăm > schimbăm @word-needed(să) / să schimba @verb-form-after(să,SUBJUNCTIVE) / să schimbe @verb-agrees
    making-and-letting.2:
      say: S proprietara=landlady+DEFINITE | O mă=i+ACCUSATIVE | V lasă=let@permission-with(a_lăsa_să) | V2 să=SUBJUNCTIVE [ ~-mi=i+DATIVE>my ] țin=keep-store+i | O2 bicicleta=bicycle+DEFINITE | P2 în=in pivniță=cellar .
      clauses: 2=Ob
      also:
        - S O V V2 P2 O2
        - O V S V2 (O2 P2)
    making-and-letting.3:
      say: S melodia=melody+DEFINITE aceasta=this | O mă=i+ACCUSATIVE | V face=make@causative-with(a_face_să) | T mereu=always | V2 să=SUBJUNCTIVE mă=REFLEXIVE gândesc=think:a_se_gândi | O2 la=at>about soția=wife+DEFINITE mea=my .
      clauses: 2=Ob
      also:
        - (S T) O V V2 O2 / S O V V2 T O2
        - T O V S V2 O2
      not: să mă gândesc > mă gândesc @word-needed(să) / să gândesc mă @pronoun-before-verb / că mă gândesc @word-for-this-sense(să,că)
    making-and-letting.4:
      say: Xb [ te_rog=please:te_rog ] , | X nu=not | V [ ~-ți=you+DATIVE>your ] lăsa=let+IMPERATIVE@permission-with(a_lăsa_să) | O câinele=dog+DEFINITE | V2 să=SUBJUNCTIVE roadă=gnaw>chew | O2 covorul=rug+DEFINITE .
      clauses: 2=Ob
      also: X V O V2 O2 , Xb / X V , Xb , O V2 O2 / X V O , Xb , V2 O2
      not: să roadă > să roade @verb-form-after(să,SUBJUNCTIVE) / roadă @word-needed(să) / de roadă @verb-linker(să)
    making-and-letting.5:
      say: T ieri=yesterday , | S Sara=sara și=and Omar=omar | V au=PAST lăsat=let@permission-with(a_lăsa_să) ~-o=she+ACCUSATIVE | O pe=OBJECT fiica=daughter+DEFINITE lor=their | V2 să=SUBJUNCTIVE decoreze=decorate | O2 tortul=cake+DEFINITE .
      clauses: 2=Ob
      also:
        - S V (T O) V2 O2 / S V O V2 (O2 T)
        - ieri, Omar și Sara au lăsat-o pe fiica lor să decoreze tortul.
        - S T V O V2 O2
        - Omar și Sara au lăsat-o ieri pe fiica lor să decoreze tortul.
        - Omar și Sara au lăsat-o pe fiica lor să decoreze tortul ieri.
    story.1:
      say: S Omar=omar | V își=REFLEXIVE+DATIVE>his dă=give | O singurul=only-adj costum=suit | M la=to curățat=clean-verb+SUPINE | Mb pentru=for concertul=concert+DEFINITE școlii=school+GENITIVE .
    story.2:
      say: L2 înainte=before | V2 să=SUBJUNCTIVE plece=leave+he , | V o=she+ACCUSATIVE lasă=let | O pe=OBJECT fiica=daughter+DEFINITE lui=his | V3 să=SUBJUNCTIVE mănânce=eat | O3 cireșe=cherry+PLURAL | P3 în=in>on poala=lap+DEFINITE lui=his .
      clauses: 3=Ob
    story.3:
      say: P pe=on sacou=jacket:sacou | V@verb-before-new-subject apare=appear | S@new-subject-last o=INDEFINITE pată=stain roșie=red , | L2 iar=and:iar | S2 Sara=sara | O2 îl=he+ACCUSATIVE | V2 pune=put>CAUSATIVE | V3 să=SUBJUNCTIVE stea=stand:a_sta | C3 nemișcat=still-motionless .
      clauses: 2=main 3=O2b
    story.4:
      say: S ea=she | V prinde=pin-verb | M cu_calm=calmly:cu_calm | O o=INDEFINITE lalea=tulip | P peste=over pată=stain .
    story.5:
      say: P la=at concert=concert , | S colegii=colleague+PLURAL+DEFINITE lui=his | V spun=say | L2 că=that-clause | X2 nu=not | V2 a=PAST+he arătat=look-seem | T2 niciodată=never | C2 atât_de=so-degree elegant=elegant .
      clauses: 2=O
  questions:
    - De la ce este pata? | De la cireșe. | De la supa de roșii. | De la vopseaua roșie.
    - Cum rezolvă Sara problema? | Ascunde pata. | Spală sacoul. | Împrumută un costum.

cause-and-effect:
  title: Cauză și efect
  patterns:
    degree-and-result:
      name: Cât de puternic este efectul
      shape: S V atât de C , încât S V
      notes: degree-result-with(atât_de_…_încât) fixed-pair(atât_de,încât)
    growing-together:
      name: Două lucruri care se schimbă împreună
      shape: cu cât V mai M , cu atât V mai M
      notes: the-more-with(cu_cât,cu_atât) comparative-with(mai)
  sentences:
    degree-and-result.1:
      say: S supa=soup+DEFINITE | V era=be+IMPERFECT | C atât=so-degree de=LINKER sărată=salty , | L2 încât=that-clause:încât@degree-result-with(încât) | S2 nimeni=nobody | X2 nu=not | V2 a=PAST putut=can | V2b să=SUBJUNCTIVE o=it+ACCUSATIVE mănânce=eat .
      also: (S V C / C V S / V C S) , L2 (S2 X2 V2 V2b / X2 V2 (S2 V2b))
      not: atât de > atât @word-needed(de) / atâtă de @word-never-changes(atât_de) / foarte @fixed-pair(atât_de,încât)
    degree-and-result.2:
      say: S ceața=fog+DEFINITE | V era=be+IMPERFECT | C atât=so-degree de=LINKER densă=dense , | L2 încât=that-clause:încât@degree-result-with(încât) | X2 nu=not | V2 vedeam=see+we+IMPERFECT | O2 podul=bridge+DEFINITE .
      also: (C V) S , L2 X2 V2 O2
      not: încât > decât / cât / ca @fixed-pair(atât_de,încât)
    degree-and-result.3:
      say: S [ ea=she ] | V a=PAST vorbit=speak | M cu=with atâta=so-degree:atât încredere=confidence>confidently , | L2 încât=that-clause:încât@degree-result-with(încât) | S2 investitorii=investor+PLURAL+DEFINITE | V2 au=PAST crezut=believe | O2 fiecare=every cuvânt=word .
      also: M V S , L2 S2 V2 O2
    degree-and-result.4:
      say: V a=PAST fost=be | C o=INDEFINITE zi=day atât=so-degree>such de=LINKER epuizantă=exhausting , | L2 încât=that-clause:încât@degree-result-with(încât) | V2 am=PAST+i adormit=fall-asleep | T2 la=at cină=dinner .
      also: V C , L2 T2 V2
      not: încât > decât / cât / ca @fixed-pair(atât_de,încât)
    degree-and-result.5:
      say: V au=PAST fost=be>exist | S@existing-thing-after-verb atât=so-degree de=LINKER mulți=many candidați=candidate+PLURAL , | L2 încât=that-clause:încât@degree-result-with(încât) | S2 interviurile=job-interview+PLURAL+DEFINITE | V2 au=PAST durat=last-verb | T2@duration-after-verb toată=all săptămâna=week+DEFINITE .
      also: S V , L2 S2 V2 T2
    growing-together.1:
      say: L2@linker-first cu_cât=as:cu_cât@the-more-with(cu_cât,cu_atât) | V2 exersez=practice-verb+i | M2 mai=COMPARATIVE>more mult=much , | L@correlative-opens-main(cu_atât) cu_atât=so-degree:cu_atât | V vorbesc=speak+i | M cu=with mai=COMPARATIVE>more multă=much încredere=confidence>confidently .
      also:
        - V M L2 V2 M2 ~L
        - L2 M2 V2 , L V M
      not: cu_atât > atât_de / încât / decât @the-more-with(cu_cât,cu_atât)
    growing-together.2:
      say: L2 cu_cât=as:cu_cât@the-more-with(cu_cât,cu_atât) | S2 împrumutul=loan+DEFINITE | V2 este=be | C2 mai=COMPARATIVE>more mare=big , | L@correlative-opens-main(cu_atât) cu_atât=so-degree:cu_atât | S ratele=payment:rată+PLURAL+DEFINITE lunare=monthly | V sunt=be | C mai=COMPARATIVE>more mari=big>high .
      also:
        - L2 (S2 V2 C2 / V2 (C2 S2) / C2 V2 S2) , L (S V C / V (C S) / C V S) / S V L C L2 (S2 V2 C2 / V2 C2 S2)
        - L2 C2 S2 , L C S ~V2 ~V
    growing-together.3:
      say: L2 cu_cât=as:cu_cât@the-more-with(cu_cât,cu_atât) | V2 vă=you+DATIVE>your frecați=rub+you+POLITE | M2 mai=COMPARATIVE>more mult=much | O2 ochii=eye+PLURAL+DEFINITE , | L@correlative-opens-main(cu_atât) cu_atât=so-degree:cu_atât | O vă=you+ACCUSATIVE | V@verb-after-clitics vor=FUTURE+they mânca=eat>itch | M mai=COMPARATIVE>more tare=heavily .
      also:
        - L2 V2 (M2 O2) , L (O-V M)
        - cu cât vă frecați mai tare ochii, cu atât vă vor mânca mai mult.
        - cu cât vă frecați ochii mai tare, cu atât mai mult vă vor mânca.
        - L2 M2 V2 O2 , L (O-V M)
        - cu cât vă frecați ochii mai tare, cu atât vă vor mânca mai mult.
        - cu cât vă frecați mai tare ochii, cu atât mai mult vă vor mânca.
      not: mai tare > tare @comparative-with(mai) / tare mai @word-before-word(mai,tare) / foarte tare @comparative-with(mai)
    growing-together.4:
      say: L2 cu_cât=as:cu_cât@the-more-with(cu_cât,cu_atât) | V2 folosim=use+we | O2 mai_puțin=less plastic=plastic , | L@correlative-opens-main(cu_atât) cu_atât=so-degree:cu_atât | V dăunăm=harm-verb+we | M mai_puțin=less | O mediului=environment+DATIVE@verb-takes-case(a_dăuna,DATIVE) .
      also:
        - L2 (V2 O2) , L (V (M O) / M V O)
        - V (L-M O) L2 V2 O2
        - cu cât folosim plastic mai puțin, cu atât dăunăm mai puțin mediului.
    growing-together.5:
      say: L2 cu_cât=as:cu_cât@the-more-with(cu_cât,cu_atât) | S2 seceta=drought+DEFINITE | V2 dura=last-verb+IMPERFECT | T2 mai=COMPARATIVE>more mult=much>long-time , | L@correlative-opens-main(cu_atât) cu_atât=so-degree:cu_atât | S grâul=wheat+DEFINITE | V devenea=become+IMPERFECT | C mai=COMPARATIVE>more scump=expensive .
      also: L2 (S2 V2 T2 / V2 (T2 S2) / T2 V2 S2) , L (S V C / V (C S) / C V S) / S V L C L2 (S2 V2 T2 / V2 T2 S2)
      not: cu_cât > cât_de / încât / decât @the-more-with(cu_cât,cu_atât)
    story.1:
      say: S pisica=cat+DEFINITE domnului_Silva=mr-silva+GENITIVE | V se=REFLEXIVE urcă=climb | M atât_de=so-degree sus=high-adv | P într-un=in+INDEFINITE pin=pine-tree , | L2 încât=that-clause:încât | S2 nimeni=nobody | X2 nu=not | V2 poate=can | V2b ajunge=reach | P2 la=to ea=she>it .
    story.2:
      say: L2 cu_cât=as:cu_cât | S2 vecinii=neighbor+PLURAL+DEFINITE | V2 strigă=shout | M2 mai=COMPARATIVE>more tare=loudly , | L@correlative-opens-main(cu_atât) cu_atât=so-degree:cu_atât | S ea=she>it | V se=REFLEXIVE târăște=crawl | P mai=COMPARATIVE>more departe=far | Pb pe=on>along creangă=branch .
    story.3:
      say: S Leo=leo | V se=REFLEXIVE urcă=climb | P în=in copac=tree , | L2 dar=but | V2 se=REFLEXIVE sperie=become+scared | M2 atât_de=so-degree tare=heavily , | L3 încât=that-clause:încât | X3 nu=not | V3 se=REFLEXIVE mai=still:mai poate=can+he | V3b mișca=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S pisica=cat+DEFINITE | X doar=only | V cască=yawn , | V2 pășește=step-verb:a_păși | P2 peste=over el=he | L3 și=and | V3 coboară=descend | M3 la=to>for cină=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S domnul_Silva=mr-silva | V aduce=bring | O o=INDEFINITE scară=ladder | L2 și=and | V2 promite=promise | V2b să=SUBJUNCTIVE nu=not spună=tell | R2 niciunui=none+DATIVE>any jurnalist=journalist .
      clauses: 2=main
  questions:
    - De ce nu se mai mișcă Leo? | Îi este frică. | Este rănit. | I s-a agățat haina.
    - Cine are nevoie de scară până la urmă? | Leo. | Pisica. | Copilul unui vecin.

in-what-order:
  title: În ce ordine
  patterns:
    earlier-past:
      name: Ce se întâmplase mai înainte
      shape: când am V , S V+se deja
      notes: earlier-past-with(plecase)
      forms:
        - a repara → reparasem, reparaseși, reparase
        - reparaserăm, reparaserăți, reparaseră
        - a înțelege → înțelesese
    time-limits:
      name: Când începe sau se termină ceva
      shape:
        - V imediat ce V S
        - V până când V
      notes: as-soon-as-with(imediat_ce) until-with(până) empty-negative(până)
  sentences:
    earlier-past.1:
      say: L2 când=when-link | V2 am=PAST+i ajuns=reach | P2 la=at ambasadă=embassy , | S [ aceasta=it+FEMININE ] | V se=REFLEXIVE închisese=close+PAST_PERFECT@earlier-past-with(închisese) | T deja=already .
      also: L2 V2 P2 , S T V / (V T) L2 V2 P2
      not: închisese > închisesem @verb-agrees / închis @form-needed(PAST_PERFECT) / avea închis @earlier-past-with(se_închisese)
    earlier-past.2:
      say: S Mia=mia | V și-a=REFLEXIVE+PAST dat_seama=realize | L2 că=that-clause | V2 înțelesese=understand+she+PAST_PERFECT>misunderstand@earlier-past-with(înțelesese) | M2 greșit=mistaken>misunderstand | O2 întrebarea=question+DEFINITE clientului=client+GENITIVE .
      clauses: 2=O
      also: S V L2 V2 O2 M2
      not: înțelesese > avea înțeles / era înțeles @earlier-past-with(înțelesese) / înțeleseseră @verb-agrees
    earlier-past.3:
      say: L2 când=when-link | V2 a=PAST ajuns=arrive | S2 instalatorul=plumber+DEFINITE , | S [ noi=we ] | V reparaserăm=fix+PAST_PERFECT@earlier-past-with(reparaserăm) | T deja=already | O scurgerea=leak-noun+DEFINITE .
      also: L2 (V2 S2) , S (V (T O) / T V O) / S (V (T O) / T V O) L2 (V2 S2)
    earlier-past.4:
      say: V folosiseși=use+you+PAST_PERFECT@earlier-past-with(folosiseși) | T vreodată=ever | O un=INDEFINITE microscop=microscope | L2 înainte=before | V2 să=SUBJUNCTIVE începi=start+you | V2b să=SUBJUNCTIVE studiezi=study | O2 biologia=biology+DEFINITE ?
      also: V O T L2 V2 V2b O2 / L2 V2 V2b O2 , V (T O)
    earlier-past.5:
      say: S pasagerii=passenger+PLURAL+DEFINITE | V erau=be+IMPERFECT | C furioși=furious | L2 pentru_că=because | E2 [ le=they+DATIVE>their ] | V2 dispăruseră=vanish+PAST_PERFECT@earlier-past-with(dispăruseră) | S2 lucrurile=belongings+DEFINITE .
      also: S V C L2 S2 E2 V2 / L2 (S2 E2-V2) , S V C
      not: dispăruseră > dispăruse @verb-agrees / aveau dispărut @earlier-past-with(dispăruseră) / dispărut @form-needed(PAST_PERFECT)
    time-limits.1:
      say: O te=you+ACCUSATIVE | V@verb-after-clitics sun=call+i@present-for-future | L2 imediat=immediately>as-soon-as@as-soon-as-with(imediat_ce) ce=as-soon-as+PART | V2 se=REFLEXIVE termină=end-verb | S2 seminarul=seminar+DEFINITE .
      also: O V L2 S2 V2 / L2 (V2 S2) , O V
      not: imediat ce > imediat să / imediat ca / imediat de @as-soon-as-with(imediat_ce)
    time-limits.2:
      say: V amestecă=stir+IMPERATIVE | M ușor=gently:ușor | O compoziția=mixture:compoziție+DEFINITE | L2 până=until@until-with(până) [ când=when-link ] | V2 devine=become+it | C2 omogenă=smooth .
      also: V O M L2 V2 C2 / V M L2 O V2 C2
      not: când devine > că devine @until-with(până_când) / când devină / când devenind @verb-form-after(până_când,INDICATIVE)
    time-limits.3:
      say: L2 imediat_ce=as-soon-as@as-soon-as-with(imediat_ce) | V2 a=PAST apărut=appear | S2 dirijoarea=conductor+FEMININE+DEFINITE , | S publicul=audience+DEFINITE | V a=PAST început=begin | Vb să=SUBJUNCTIVE aplaude=clap .
      also: L2 S2 V2 , S V Vb / S V Vb L2 (V2 S2)
    time-limits.4:
      say: X nu=not | V putem=can+we | Vb începe=start+INFINITIVE | O proiectul=project+DEFINITE | L2 până=until@until-with(până) [ când=when-link ] | V2 [ nu=PARTICLE@empty-negative(până) ] primim=receive+we | O2 plata=payment+DEFINITE .
      also: L2 V2 O2 , X V Vb O
    time-limits.5:
      say: S pietonii=pedestrian+PLURAL+DEFINITE | V au=PAST așteptat=wait | M cu_răbdare=patiently | L2 până=until@until-with(până) [ când=when-link ] | S2 semaforul=traffic-light+DEFINITE | V2 s-a=REFLEXIVE+PAST făcut=become:a_se_face | C2 verde=green .
      also: S V M L2 V2 (C2 S2) / L2 (S2 V2 C2 / V2 (C2 S2)) , S V M
      not: până când > până că / până la / când până @until-with(până_când)
    story.1:
      say: S Nina=nina | V a=PAST lucrat=work | O la=at>on teză=thesis | L2 până=until când=when-link , | T2 în=in>at zori=dawn , | S2 laptopul=laptop+DEFINITE | E2 i=she+DATIVE>her | V2 s-a=REFLEXIVE+PAST stricat=break-down | M2 brusc=suddenly:brusc .
    story.2:
      say: X nu=not | V făcuse=make+she+PAST_PERFECT | T niciodată=never | O o=INDEFINITE copie_de_rezervă=backup , | L2 așa_că=so | V2 l-~=he+ACCUSATIVE a=PAST sunat=call | O2 pe=OBJECT Tom=tom | M2 plângând=cry+GERUND>tear .
      clauses: 2=main
    story.3:
      say: L2 imediat_ce=as-soon-as | V2 a=PAST auzit=hear | O2 vestea=news+DEFINITE , | S el=he | R i-~=she+DATIVE | V a=PAST adus=bring | O un=INDEFINITE exemplar=copy tipărit=print .
    story.4:
      say: S ea=she | V uitase=forget+PAST_PERFECT | L2 că=that-clause | R2 îi=he+DATIVE | V2@verb-after-clitics trimisese=send+PAST_PERFECT | T2 duminică=sunday | O2 o=INDEFINITE ciornă=draft .
      clauses: 2=O
    story.5:
      say: X nu=not | V am=PAST+i înțeles=understand | O nimic=nothing , | L2 dar=but | V2 le-~=they+DATIVE am=PAST+i arătat=show | O2 ~-o=it+ACCUSATIVE | M2 cu_mândrie=proudly | R2 tuturor=all+DATIVE>every clienților=customer+PLURAL+DATIVE !
      clauses: 2=main
  questions:
    - Ce uitase Nina? | Că Tom avea o ciornă. | Parola. | Data examenului.
    - Ce a făcut Tom cu teza? | Le-a arătat-o clienților. | I-a corectat greșelile. | A scris rețete pe ea.

making-a-case:
  title: Argumente
  patterns:
    adding-a-point:
      name: Cum adaugi un argument mai puternic
      shape: S V nu numai C , ci și C
      notes: not-only-with(nu_numai,ci_și) word-for-this-sense(ci,iar)
    one-or-none:
      name: Una din două sau niciuna
      shape:
        - V fie … , fie …
        - nu V nici O , nici O
      notes: either-or-with(fie_…_fie) neither-nor-with(nici_…_nici) negative-concord(nici)
      forms: fie … fie, ori … ori, sau … sau
  sentences:
    adding-a-point.1:
      say: S acest=this apartament=apartment | V este=be | C nu=not numai=only:numai@not-only-with(nu_numai,ci_și) primitor=cozy , | Cb ci=but-rather>but și=also:și accesibil=affordable .
      also:
        - acest apartament nu este numai primitor, ci și accesibil.
        - acest apartament este nu numai accesibil, ci și primitor.
        - acest apartament nu este numai accesibil, ci și primitor.
      not: ci și > iar și / sau și @not-only-with(nu_numai,ci_și) / și ci @word-before-word(ci,și)
    adding-a-point.2:
      say: S energia=energy+DEFINITE solară=solar | V este=be | C nu=not doar=only@not-only-with(nu_doar,ci_și) mai=COMPARATIVE>more curată=clean , | Cb ci=but-rather>but și=also:și mai=COMPARATIVE>more ieftină=cheap | M decât=than cărbunele=coal+DEFINITE .
      also:
        - S V C M , Cb
        - energia solară nu este doar mai curată, ci și mai ieftină decât cărbunele.
        - energia solară nu este doar mai curată decât cărbunele, ci și mai ieftină.
        - energia solară este nu doar mai ieftină, ci și mai curată decât cărbunele.
        - energia solară nu este doar mai ieftină, ci și mai curată decât cărbunele.
    adding-a-point.3:
      say: L nu=not numai=only:numai@not-only-with(nu_numai_că,ci_…_și) că=that-clause | V ați=PAST+you+POLITE identificat=identify | O problema=problem+DEFINITE , | L2 ci=but-rather>but | V2 ați=PAST+you+POLITE găsit=find | O2 și=also:și o=INDEFINITE soluție=solution .
      clauses: 2=main
      also: nu numai că ați identificat problema, ci ați și găsit o soluție.
    adding-a-point.4:
      say: S vaccinurile=vaccine+PLURAL+DEFINITE | V îi=they+ACCUSATIVE protejează=protect | O nu=not doar=only@not-only-with(nu_doar,ci_și) pe=OBJECT copiii=child+PLURAL+DEFINITE noștri=our , | Ob ci=but-rather>but [ și=also:și ] întreaga=whole+DEFINITE comunitate=community .
      also:
        - vaccinurile nu îi protejează doar pe copiii noștri, ci și întreaga comunitate.
        - vaccinurile protejează nu doar copiii noștri, ci și întreaga comunitate.
        - vaccinurile nu protejează doar copiii noștri, ci și întreaga comunitate.
      not: ci și > iar și / decât și @not-only-with(nu_doar,ci_și) / și ci @word-before-word(ci,și)
    adding-a-point.5:
      say: S [ ea=she ] | X nu=not | V este=be | C doar=only@not-only-with(nu_doar,ci_și) colega=colleague+FEMININE+DEFINITE mea=my , | Cb ci=but-rather>but [ și=also:și ] prietena=friend+FEMININE+DEFINITE [ mea=my ] cea_mai=SUPERLATIVE apropiată=close-adj .
      also: S V X C , Cb
      not: ci și > iar și / nici și @not-only-with(nu_doar,ci_și) / și ci @word-before-word(ci,și)
    one-or-none.1:
      say: V putem=can+we | L2 fie=either@either-or-with(fie_…_fie) | V2 să=SUBJUNCTIVE amânăm=postpone | O2 conferința=conference+DEFINITE , | L3 fie=either>or | V3 să=SUBJUNCTIVE o=it+ACCUSATIVE organizăm=hold-event | M3 online=online .
      clauses: 2=O 3=beside-2
      also: fie amânăm conferința, fie o organizăm online.
    one-or-none.2:
      say: X nu=not | V am=have+i | O [ nici=neither@neither-nor-with(nici_…_nici) ] timp=time , nici=nor energie=energy | M pentru=for [ o=INDEFINITE ] ceartă=argument-quarrel .
      also:
        - M X V O
        - nu am nici energie, nici timp pentru o ceartă.
        - pentru o ceartă nu am nici energie, nici timp.
      not: nu am > am @negative-concord(nici) / am nu @negation-before-verb / fără am @negation-with(nu)
    one-or-none.3:
      say: V puteți=can+you+POLITE | Vb depune=submit+INFINITIVE | O cererea=application+DEFINITE | M fie=either@either-or-with(fie_…_fie) online=online , | Mb fie=either>or personal=in-person .
      also: V Vb O Mb , M
      not: fie personal > nici personal / și personal @either-or-with(fie_…_fie) / personal fie @word-before-word(fie,personal)
    one-or-none.4:
      say: S nici=neither@neither-nor-with(nici_…_nici) vânzătorul=seller+DEFINITE , | Sb nici=nor producătorul=manufacturer+DEFINITE | X nu=not@negative-concord(nici) | V au=PAST răspuns=answer | O la=to reclamația=complaint:reclamație+DEFINITE mea=my .
      also: Sb , S X V O / (X-V O) (S , Sb / Sb , S)
      not: nu au răspuns > au răspuns @negative-concord(nici) / au nu răspuns / au răspuns nu @negation-before-verb
    one-or-none.5:
      say: L ori=either:ori@either-or-with(ori_…_ori) | S termometrul=thermometer+DEFINITE acesta=this | V este=be | C defect=faulty , | L2 ori=or:ori | V2 ai=have+you | O2 febră=fever mare=big>high .
      clauses: 2=main
      also: L V (C S) , L2 V2 O2 / L2 V2 O2 , L (S V C / V (C S))
    story.1:
      say: S noul=new+DEFINITE desert=dessert al=POSSESSIVE lui=GENITIVE Tom=tom | V conține=contain | O nu=not numai=only:numai piersici=peach+PLURAL , | Ob ci=but-rather>but și=also:și măsline=olive+PLURAL .
    story.2:
      say: S nici=neither Mia=mia , | Sb nici=nor Leo=leo | X nu=not | V pot=can | Vb mânca=eat | O mai_mult=more de=than:de o=one lingură=spoonful .
    story.3:
      say: X sincer=frankly , | V trebuie=must | L2 ori=either:ori | V2 să=SUBJUNCTIVE schimbi=change+you | O2 rețeta=recipe+DEFINITE , | L3 ori=or:ori | V3 să=SUBJUNCTIVE ~-ți=you+DATIVE găsești=find | O3 prieteni=friend+PLURAL mai=COMPARATIVE>more curajoși=brave .
      clauses: 2=S 3=beside-2
    story.4:
      say: M puțin=slightly jignit=offended , | S Tom=tom | V adaugă=add | O niște=some oțet=vinegar | L2 și=and | V2 servește=serve | O2 desertul=dessert+DEFINITE | C2@complement-after-object ca=as salată=salad .
      clauses: 2=main
    story.5:
      say: S prietenii=friend+PLURAL+DEFINITE lui=his | V mănâncă=eat | O tot=all>everything | L2 și=and | O2 îl=he+ACCUSATIVE | V2@verb-after-clitics numesc=call-name | C2 geniu=genius .
      clauses: 2=main
  questions:
    - Ce adaugă Tom în mâncare? | Oțet. | Miere. | Smântână.
    - Ce părere au Mia și Leo despre salată? | Le place foarte mult. | Este prea acră. | Este prea dulce.

adding-detail:
  title: Detalii în plus
  patterns:
    owner-or-place:
      name: Descrierea prin posesor sau prin loc
      shape:
        - V O al cărui S V
        - V O unde V
      notes: whose-with(al_cărui) where-clause-with(unde) relative-after-noun
      forms:
        - un autor al cărui roman, a cărui carte
        - o colegă al cărei fiu, a cărei fiică
        - pasagerii ai căror copii, ale căror zboruri
    extra-information:
      name: Informații adăugate în treacăt
      shape: S , care V … , V O
      notes: extra-information relative-with(care) relative-after-noun
  sentences:
    owner-or-place.1:
      say: V am=have+i | O o=INDEFINITE colegă=colleague+FEMININE | S2 a=POSSESSIVE@word-agrees-with(a,fată) cărei=whose-link@whose-with(a_cărei) fată=daughter:fată | V2 cântă=play-music | O2 la=at violoncel=cello .
      clauses: 2=in-O
      not: a cărei > al cărei @word-agrees-with(a,fată) / a cărui @word-agrees-with(cărei,colegă) / a cui @whose-with(a_cărei)
    owner-or-place.2:
      say: S aceasta=this+FEMININE | V este=be | C căsuța=cottage+DEFINITE | P2 unde=where-link@where-clause-with(unde) | V2 am=PAST+we petrecut=spend-time | O2 prima=first [ noastră=our ] vară=summer | M2 împreună=together .
      clauses: 2=in-C
      also:
        - S V C P2 V2 M2 O2
        - C P2 V2 (O2 M2) V S
    owner-or-place.3:
      say: S pasagerii=passenger+PLURAL+DEFINITE | S2 ale=POSSESSIVE@word-agrees-with(ale,zboruri) căror=whose-link@whose-with(ale_căror) zboruri=flight+PLURAL | V2 au=PAST fost=be+PASSIVE anulate=cancel | V vor=FUTURE primi=receive | O despăgubiri=compensation+PLURAL .
      clauses: 2=in-S
      also: V O S S2 V2
      not: ale căror > ai căror @word-agrees-with(ale,zboruri) / ale cărui @word-agrees-with(căror,pasagerii) / care @whose-with(ale_căror)
    owner-or-place.4:
      say: V știți=know+you+POLITE | O un=INDEFINITE loc=place | P2 [ de=from:de ] unde=where-link@where-clause-with(unde) | V2 pot=can+i | V2b închiria=rent-verb+INFINITIVE | O2 un=INDEFINITE scuter=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V a=PAST intervievat=interview-verb | O un=INDEFINITE autor=author | S2 al=POSSESSIVE@word-agrees-with(al,roman) cărui=whose-link@whose-with(al_cărui) prim=first roman=novel | V2 a=PAST devenit=become | C2 [ un=INDEFINITE ] bestseller=bestseller .
      clauses: 2=in-O
      not: al cărui > a cărui @word-agrees-with(al,roman) / al cărei @word-agrees-with(cărui,autor) / al cui @whose-with(al_cărui)
    extra-information.1:
      say: S vecinul=neighbor+DEFINITE [ meu=my ] , | S2 care=RELATIVE@extra-information | V2 este=be | C2 inginer=engineer pensionar=retired:pensionar , | R mi-~=i+DATIVE>my | V a=PAST reparat=repair | O telescopul=telescope+DEFINITE .
      clauses: 2=in-S
      also: S , C2 , R V O ~S2 ~V2
      not: care > cine @word-for-this-sense(care,cine) / pe care @word-not-needed(pe) / care el @word-not-needed(el)
    extra-information.2:
      say: S vechea=old+DEFINITE moară=mill , | S2 care=RELATIVE@extra-information | V2 a=PAST stat=stay:a_sta>be | C2 goală=empty | T2@duration-after-verb decenii=decade+PLURAL [ întregi=whole ] , | V este=be | T acum=now | C muzeu=museum .
      clauses: 2=in-S
      also: S , S2 V2 (C2 T2) , (V (T C) / T V C) / S , S2 T2 V2 C2 , (V T) C / T , S , S2 V2 (C2 T2) , V C
    extra-information.3:
      say: S doamna_Novak=ms-novak , | S2 care=RELATIVE@extra-information | T2 rareori=seldom | V2 laudă=praise | O2 pe=OBJECT cineva=someone>anyone , | V a=PAST numit=call-name | O schița=sketch+DEFINITE mea=my | C@complement-after-object [ o=INDEFINITE ] capodoperă=masterpiece .
      clauses: 2=in-S
      also:
        - S , S2 V2 (T2 O2) , V O C
        - S , S2 (T2 V2 O2 / V2 (T2 O2)) , V C O
    extra-information.4:
      say: S țesătura=fabric+DEFINITE aceasta=this , | O2 pe=OBJECT care=RELATIVE@extra-information | V2@verb-after-opener am=PAST+i cumpărat=buy ~-o=it+ACCUSATIVE@pronoun-repeats-noun(o) | P2 din=from:din>in India=india , | V a=PAST fost=be+PASSIVE vopsită=dye | M de=by:de mână=hand .
      clauses: 2=in-S
      not: pe care > care @object-marker(pe) / pe cine @word-for-this-sense(care,cine) / pe ce @relative-with(pe_care)
    extra-information.5:
      say: S Leo=leo | V se=REFLEXIVE întoarce=return | T adesea=often:adesea | P la=to Cairo=cairo , | P2 unde=where-link@extra-information | V2 a=PAST+he studiat=study | T2 cândva=once-formerly | O2 jurnalismul=journalism+DEFINITE .
      clauses: 2=in-P
      also:
        - (S (V T) / T S V) P , P2 (V2 (T2 O2) / T2 V2 O2)
        - S V P T , P2 (V2 (T2 O2) / T2 V2 O2)
      not: unde > care / încotro @where-clause-with(unde) / în unde @word-not-needed(în)
    story.1:
      say: S Mia=mia , | S2 care=RELATIVE | V2 adoră=adore | O2 cărțile=book+PLURAL+DEFINITE vechi=old , | V găsește=find | P la=at târg=market:târg | O o=INDEFINITE fotografie=photo | Pb într-una=in+one dintre=among:dintre>of ele=they .
      clauses: 2=in-S
    story.2:
      say: P în=in ea=it:ea | V@verb-before-new-subject apare=appear>show | S o=INDEFINITE tânără=young+FEMININE>young+woman | Pb pe=on veranda=porch+DEFINITE casei=house+GENITIVE | P2 unde=where-link | V2 locuiește=live | S2 domnul_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | V îi=he+DATIVE duce=take-somewhere>bring | O fotografia=photo+DEFINITE | R domnului_Silva=mr-silva+DATIVE , | S2 care=RELATIVE | O2 o=it+ACCUSATIVE | V2 privește=gaze | M2 în=in tăcere=silence .
      clauses: 2=in-R
    story.4:
      say: S aceasta=this | V este=be | C soția=wife+DEFINITE mea=my , | O2 a=POSSESSIVE cărei=whose-link carte=book preferată=favorite | V2 am=PAST+i împrumutat=lend ~-o=it+ACCUSATIVE | R2 cuiva=someone+DATIVE | T2 acum=now>ago patruzeci=forty de=LINKER ani=year+PLURAL .
      clauses: 2=in-C
    story.5:
      say: T în=in dimineața=morning+DEFINITE următoare=next , | S el=he | V găsește=find | O cartea=book+DEFINITE | P pe=on verandă=porch , | M cu=with un=INDEFINITE bilețel=note de_la=from Mia=mia .
  questions:
    - Ce se întâmplase cu cartea? | Domnul Silva o împrumutase cuiva. | Soția lui o vânduse. | O furase un hoț.
    - Ce găsește domnul Silva în dimineața următoare? | Cartea preferată a soției lui. | Altă fotografie. | O scrisoare veche.

decisions:
  title: Decizii
  patterns:
    action-left-out:
      name: O acțiune înlocuită sau omisă
      shape:
        - în loc să V , S V
        - S V fără să V
      notes: instead-with(în_loc_să) without-doing-with(fără_să)
      forms:
        - cumpăr → în loc să cumpăr
        - întreabă → fără să întrebe
    preferring-an-action:
      name: Când preferi o acțiune alteia
      shape:
        - prefer să V decât să V
        - mai bine V decât să V
      notes: preference-with(a_prefera_…_decât) than-with(decât)
  sentences:
    action-left-out.1:
      say: L2 în_loc=instead-of@instead-with(în_loc_să) | V2 să=SUBJUNCTIVE cumpăr=buy+i | O2 un=INDEFINITE laptop=laptop nou=new , | V l-~=it+ACCUSATIVE am=PAST+i reparat=repair | O pe=OBJECT cel=DEFINITE@stand-in-word(cel) vechi=old .
      also:
        - V O , L2 V2 O2
        - în loc să cumpăr un nou laptop, l-am reparat pe cel vechi.
        - l-am reparat pe cel vechi, în loc să cumpăr un nou laptop.
      not: să cumpăr > de cumpăr / de cumpărând / cumpărând @instead-with(în_loc_să)
    action-left-out.2:
      say: S [ el=he ] | V a=PAST semnat=sign | O contractul_de_închiriere=lease+DEFINITE | L2 fără=without@without-doing-with(fără_să) | V2 să=SUBJUNCTIVE consulte=consult | O2 un=INDEFINITE avocat=lawyer .
      also: L2 V2 O2 , S V O / S V , L2 V2 O2 , O
      not: să consulte > consultând @without-doing-with(fără_să) / să consultă @verb-form-after(să,SUBJUNCTIVE) / consulte @word-needed(să)
    action-left-out.3:
      say: V ar=CONDITIONAL trebui=must>should | Vb să=SUBJUNCTIVE cooperăm=cooperate+we , | L2 în_loc=instead-of@instead-with(în_loc_să) | V2 să=SUBJUNCTIVE ne=RECIPROCAL învinovățim=blame | O2 [ unii_pe_alții=each-other ] .
      also: L2 V2 O2 , V Vb
    action-left-out.4:
      say: V poți=can+you | Vb să=SUBJUNCTIVE înțelegi=understand | O filmul=movie+DEFINITE acesta=this | L2 fără=without@without-doing-with(fără_să) | V2 să=SUBJUNCTIVE citești=read | O2 subtitrarea=subtitle+DEFINITE ?
      also:
        - L2 V2 O2 , V Vb O
        - înțelegi filmul acesta fără să citești subtitrarea?
      not: să citești > citind / de citești @without-doing-with(fără_să) / citești @word-needed(să)
    action-left-out.5:
      say: L2 în_loc=instead-of@instead-with(în_loc_să) | V2 să=SUBJUNCTIVE [ ~-și=REFLEXIVE+DATIVE>their ] vândă=sell | O2 pianul=piano+DEFINITE , | O l-~=it+ACCUSATIVE | V@verb-after-clitics au=PAST+they donat=donate | R@receiver-after-verb unei=INDEFINITE+DATIVE școli=school .
      also: O V R , L2 V2 O2
    preferring-an-action.1:
      say: V prefer=prefer+i@preference-with(a_prefera_…_decât) | Vb să=SUBJUNCTIVE merg=go>walk | M pe_jos=walk+PART | L2 decât=than | V2 să=SUBJUNCTIVE iau=take-transport | O2 un=INDEFINITE autobuz=bus aglomerat=crowded .
      also: L2 V2 O2 , V Vb M
      not: decât să > de să / că să @than-with(decât) / decât @word-needed(să)
    preferring-an-action.2:
      say: V preferi=prefer+you@preference-with(preferi) | V2 să=SUBJUNCTIVE toci=chop | O2 ceapa=onion+DEFINITE | L3 sau=or | V3 să=SUBJUNCTIVE cureți=peel:a_curăța | O3 cartofii=potato+PLURAL+DEFINITE ?
      clauses: 2=O 3=beside-2
      also: V V3 O3 L3 V2 O2
    preferring-an-action.3:
      say: S mulți=many angajați=employee+PLURAL | V preferă=prefer@preference-with(a_prefera_…_decât) | Vb să=SUBJUNCTIVE lucreze=work | P [ de=from:de ] acasă=home:acasă | L2 decât=than | V2 să=SUBJUNCTIVE facă=do>commute naveta=commute+PART | T2 în_fiecare_zi=every+day .
      also:
        - L2 V2 T2 , S V Vb P
        - mulți angajați preferă să lucreze de acasă decât să facă în fiecare zi naveta.
        - decât să facă în fiecare zi naveta, mulți angajați preferă să lucreze de acasă.
      not: să lucreze > lucrând / lucreze @word-needed(să) / să lucrează @verb-form-after(să,SUBJUNCTIVE)
    preferring-an-action.4:
      say: X@comment-first mai=COMPARATIVE bine=well>prefer@preference-with(mai_bine_…_decât) | V pierdem=lose+we | O bani=money | L2 decât=than | V2 să=SUBJUNCTIVE [ ne=we+DATIVE>our ] înșelăm=deceive | O2 clienții=client+PLURAL+DEFINITE .
      also: L2 V2 O2 , X V O
    preferring-an-action.5:
      say: S Sara=sara | V preferă=prefer@preference-with(a_prefera_…_decât) | Vb să=SUBJUNCTIVE rezolve=solve | O problemele=problem+PLURAL+DEFINITE | L2 decât=than | V2 să=SUBJUNCTIVE se=REFLEXIVE plângă=complain | O2 [ de=of>about ele=they ] .
      also: L2 V2 O2 , S V Vb O
      not: decât să > la să / de să @than-with(decât) / decât @word-needed(să)
    story.1:
      say: S un=INDEFINITE spital=hospital prestigios=prestigious din=from:din>in Canada=canada | V îi=she+DATIVE oferă=offer | R@receiver-before-object Sarei=sara+DATIVE | O un=INDEFINITE post=job:post bine_plătit=well-paid de=of>as directoare=director+FEMININE .
    story.2:
      say: L2 în_loc=instead-of | V2 să=SUBJUNCTIVE sărbătorească=celebrate , | S ea=she | V mătură=sweep | O terasa=terrace+DEFINITE | L3 fără=without | V3 să=SUBJUNCTIVE spună=say | O3 un=INDEFINITE cuvânt=word .
    story.3:
      say: X sincer=frankly , | V prefer=prefer+i | Vb să=SUBJUNCTIVE tratez=treat-medically | O pacienți=patient+PLURAL | L2 decât=than | V2 să=SUBJUNCTIVE stau=sit:a_sta | T2 toată=all ziua=day+DEFINITE | P2 în=in ședințe=meeting+PLURAL .
    story.4:
      say: L atunci=then:atunci | V hai=IMPERATIVE@suggestion-with(hai_să) să=SUBJUNCTIVE rămânem=stay+we | P în=in orașul=town+DEFINITE | P2 unde=where-link | V2 ești=be+you | C2 fericită=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V se=REFLEXIVE simte=feel>be | C ușurată=relieved , | L2 iar=and:iar | S2 Omar=omar | V2 mărturisește=confess | L3 că=that-clause | X3 oricum=anyway | V3 a=PAST+he pierdut=lose | O3 pașapoartele=passport+PLURAL+DEFINITE .
      clauses: 2=main 3=O2
  questions:
    - De ce nu vrea Sara postul? | Preferă să trateze pacienți. | Salariul este mic. | În Canada e prea frig.
    - Ce mărturisește Omar? | Că a pierdut pașapoartele. | Că a cumpărat biletele. | Că îi e frică de avion.

in-a-meeting:
  title: La ședință
  patterns:
    said-or-believed:
      name: Ce se spune sau se crede
      shape:
        - se spune că S V
        - se crede că S V
      notes: hearsay-with(se_spune_că) people-in-general-with(se)
      forms:
        - a crede → se crede că
        - a estima → se estimează că
        - plănuiesc → ar plănui
    recommending-and-insisting:
      name: Cum recomanzi și cum insiști
      shape:
        - recomand să V
        - S insistă ca S să V
      notes: demand-takes-form(SUBJUNCTIVE) fixed-pair(ca,să)
      forms:
        - este → să fie
        - mărește → să mărească
  sentences:
    said-or-believed.1:
      say: V se=IMPERSONAL@hearsay-with(se_spune_că) spune=say | L2 că=that-clause | S2 noua=new+DEFINITE directoare=director+FEMININE | V2 este=be | C2 foarte=very exigentă=demanding .
      clauses: 2=S
      also: S2 V L2 V2 C2 / V L2 V2 C2 S2
      not: se spune că > se spune să @word-for-this-sense(că,să) / spune se că @pronoun-before-verb / se spun că @hearsay-with(se_spune_că)
    said-or-believed.2:
      say: V se=IMPERSONAL@hearsay-with(se_preconizează_că) preconizează=expect:a_preconiza | L2 că=that-clause | S2 profitul=profit+DEFINITE nostru=our | V2 va=FUTURE crește=grow>rise | M2 semnificativ=significantly | T2 anul=year+DEFINITE viitor=next:viitor .
      clauses: 2=S
      also: V L2 T2 S2 V2 M2 / T2 V L2 S2 V2 M2 / V L2 S2 V2 T2 M2 / S2 V L2 V2 M2 T2
    said-or-believed.3:
      say: V se=IMPERSONAL@hearsay-with(se_crede_că) crede=believe | L2 că=that-clause | S2 un=INDEFINITE cablu=cable defect=faulty | V2 a=PAST provocat=cause | O2 incendiul=fire-blaze+DEFINITE .
      clauses: 2=S
      also: S2 V L2 V2 O2
      not: se crede că > se crede ca @that-clause-with(că) / crede se că @pronoun-before-verb / este crede că @hearsay-with(se_crede_că)
    said-or-believed.4:
      say: V se=IMPERSONAL relatează=report-verb | L2 că=that-clause | S2 cele=DEFINITE două=two corporații=corporation+PLURAL | V2 ar=CONDITIONAL@hearsay-with(ar_plănui) plănui=plan-verb | O2 o=INDEFINITE fuziune=merger .
      clauses: 2=S
      also: S2 V L2 V2 O2
    said-or-believed.5:
      say: V se=IMPERSONAL@hearsay-with(se_estimează_că) estimează=estimate | L2 că=that-clause | S2 proiectul=project+DEFINITE | V2 va=FUTURE dura=take-time | T2@duration-after-verb un=INDEFINITE deceniu=decade .
      clauses: 2=S
      also: S2 V L2 V2 T2
      not: se estimează că > se estimează să @word-for-this-sense(că,să) / estimează se că @pronoun-before-verb / este estimează că @hearsay-with(se_estimează_că)
    recommending-and-insisting.1:
      say: R [ vă=you+DATIVE+POLITE ] | V recomand=recommend+i | V2 să=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) faceți=make+you+POLITE | O2 o=INDEFINITE copie_de_rezervă=backup a=POSSESSIVE>of datelor=data+GENITIVE .
      clauses: 2=O
      also: recomand să vă faceți o copie de rezervă a datelor.
      not: să faceți > că faceți @word-for-this-sense(să,că) / faceți @word-needed(să) / să face @verb-form-after(să,SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S doamna_Novak=ms-novak | V insistă=insist | L2 ca=that-clause:ca@fixed-pair(ca,să) | S2 fiecare=every angajat=employee | V2 să=SUBJUNCTIVE fie=be@demand-takes-form(SUBJUNCTIVE) | C2 punctual=punctual .
      clauses: 2=O
      also: S V V2 (C2 S2) ~L2
      not: să fie > este / să este @demand-takes-form(SUBJUNCTIVE) / fie @fixed-pair(ca,să)
    recommending-and-insisting.3:
      say: V propun=suggest:a_propune+i | V2 să=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) amânăm=postpone+we | O2 campania=campaign+DEFINITE de=of publicitate=advertising | T2 până=until la=to primăvară=spring .
      clauses: 2=O
      also: V V2 T2 O2
    recommending-and-insisting.4:
      say: S muncitorii=worker+PLURAL+DEFINITE | V au=PAST cerut=demand | L2 ca=that-clause:ca@fixed-pair(ca,să) | S2 firma=company+DEFINITE | V2 să=SUBJUNCTIVE [ le=they+DATIVE>their ] mărească=raise:a_mări@demand-takes-form(SUBJUNCTIVE) | O2 salariile=wage+PLURAL+DEFINITE .
      clauses: 2=O
      also: S V V2 S2 O2 ~L2
      not: mărească > mărește / mări / mărit @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: R [ îmi=i+DATIVE ] | V recomandați=recommend+you+POLITE | V2 să=SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) caut=look-for+i | O2 [ un=INDEFINITE ] alt=other furnizor=supplier ?
      clauses: 2=O
    story.1:
      say: V se=IMPERSONAL spune=say | L2 că=that-clause | S2 noul=new+DEFINITE client=client , | S2b@aside-after-phrase un=INDEFINITE bancher=banker bogat=wealthy , | V2 urăște=hate | V2b să=SUBJUNCTIVE aștepte=wait .
      clauses: 2=S
    story.2:
      say: V insist=insist+i | V2 să=SUBJUNCTIVE fiți=be+you+POLITE | P2 aici=here | T2 mâine=tomorrow | T2b la=at ora=oclock nouă=nine fix=precisely:fix .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V ajunge=arrive | M cu=with douăzeci=twenty de=LINKER minute=minute+PLURAL întârziere=delay>late-adv | L2 și=and | V2 intră=enter | M2 neliniștită=apprehensive>nervously | P2 într-o=in+INDEFINITE sală_de_conferințe=conference-room goală=empty .
      clauses: 2=main
    story.4:
      say: V am=PAST+we pierdut=lose | O clientul=client+DEFINITE | M din_cauza=because-of mea=my>i ?
    story.5:
      say: V este=be+he+PASSIVE așteptat=wait>expect | T la=at zece=ten , | L2 dar=but | V2 am=PAST+i spus=say | O2 nouă=nine | L3 pentru_că=because | O3 vă=you+ACCUSATIVE+POLITE | V3@verb-after-clitics cunosc=know-person+i>know | M3 bine=well .
      clauses: 2=main 3=under-2
  questions:
    - Cât întârzie Mia? | Douăzeci de minute. | Cinci minute. | O oră.
    - De ce nu este clientul acolo? | Ședința începe mai târziu. | A plecat deja. | A pierdut trenul.

two-sides:
  title: Două fețe ale lucrurilor
  patterns:
    contrasting-facts:
      name: Două fapte puse în contrast
      shape:
        - S V C , pe când S V C
        - S V , în timp ce S V
      notes: whereas-with(pe_când) parallel-halves
    despite-obstacles:
      name: Ce rămâne valabil în ciuda unei piedici
      shape:
        - în ciuda … , S V
        - S V chiar dacă S V
      notes: despite-with(în_ciuda) preposition-takes-case(în_ciuda,GENITIVE) even-if-with(chiar_dacă)
      forms:
        - ploaia → în ciuda ploii
        - vântul → în ciuda vântului
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V este=be | C optimist=optimist , | L2 pe=whereas+PART când=whereas@whereas-with(pe_când) | S2 soția=wife+DEFINITE [ lui=his ] | V2 este=be | C2 pesimistă=pessimist+FEMININE .
      clauses: 2=main
      also:
        - L2 S V C , S2 V2 C2
        - S V C , L2 S2 , C2 ~V2
      not: pe când > pe că / în când @whereas-with(pe_când) / când pe @word-before-word(pe,când)
    contrasting-facts.2:
      say: E@experiencer-first mie=i+DATIVE+EMPHASIS | V îmi=i+DATIVE place=like | S arhitectura=architecture+DEFINITE contemporană=contemporary , | L2 pe_când=whereas@whereas-with(pe_când) | S2 fratele=older-brother+DEFINITE meu=my mai_mare=older-brother+PART | V2 preferă=prefer | O2 castelele=castle+PLURAL+DEFINITE medievale=medieval .
      clauses: 2=main
      also:
        - S2 V2 O2 , L2 E V S / L2 E V S , S2 V2 O2 / L2 S2 V2 O2 , E V S
        - V S , L2 S2 V2 O2 ~E
    contrasting-facts.3:
      say: S populația=population+DEFINITE urbană=urban | V crește=grow , | L2 în_timp=whereas:în_timp_ce@whereas-with(în_timp_ce) ce=whereas:în_timp_ce+PART | S2 populația=population+DEFINITE rurală=rural | V2 scade=diminish>shrink .
      clauses: 2=main
      also: L2 S V , S2 V2 / S2 V2 , L2 S V / L2 S2 V2 , S V
      not: ce > că / de / să @whereas-with(în_timp_ce)
    contrasting-facts.4:
      say: S tu=you | V ai=have | O [ un=INDEFINITE ] salariu=salary fix=fixed , | L2 pe_când=whereas@whereas-with(pe_când) | S2 venitul=income+DEFINITE meu=my | V2 se=REFLEXIVE schimbă=change-intransitive | T2 în=in fiecare=every lună=month .
      clauses: 2=main
      also:
        - S2 V2 T2 , L2 S V O / L2 S V O , S2 V2 T2
        - V O , L2 S2 V2 T2 ~S
        - L2 S2 V2 T2 , S V O / S V O , L2 S2 T2 V2
    contrasting-facts.5:
      say: S bufnițele=owl+PLURAL+DEFINITE | V vânează=hunt | T de_obicei=usually | Tb noaptea=night+DEFINITE , | L2 pe_când=whereas@whereas-with(pe_când) | S2 vulturii=eagle+PLURAL+DEFINITE | V2 [ vânează=hunt ] | T2 ziua=day+DEFINITE>daytime .
      clauses: 2=main
      also:
        - (S T V / T , S V) Tb , L2 S2 V2 T2 / L2 S (V T) Tb , S2 V2 T2 / S2 V2 T2 , L2 S (V T) Tb
        - S V Tb T , L2 S2 V2 T2
      not: pe_când > în_timpul / ci / în_ciuda @whereas-with(pe_când)
    despite-obstacles.1:
      say: M în_ciuda=despite@despite-with(în_ciuda) ploii=rain+GENITIVE puternice=heavy-intense , | S [ ea=she ] | V a=PAST terminat=finish | O primul=first [ ei=her ] maraton=marathon .
      also:
        - S V O , M / S V , M , O
        - S , M , V O
      not: ploii > ploaia / ploaie / de ploaia @preposition-takes-case(în_ciuda,GENITIVE)
    despite-obstacles.2:
      say: V voi=FUTURE+i continua=continue | Vb să=SUBJUNCTIVE scriu=write | L2 chiar=even:chiar>even-if@even-if-with(chiar_dacă) dacă=if | S2 nimeni=nobody | X2 nu=not | V2 ~-mi=i+DATIVE>my publică=publish | O2 romanul=novel+DEFINITE .
      also: V Vb L2 X2 V2 (S2 O2) / L2 (S2 X2-V2) O2 , V Vb
      not: chiar dacă > chiar că / chiar să / chiar deși @even-if-with(chiar_dacă)
    despite-obstacles.3:
      say: M în_ciuda=despite@despite-with(în_ciuda) pensiei=pension+GENITIVE modeste=modest-small , | S [ el=he ] | V [ își=REFLEXIVE+DATIVE>his ] ajută=help | T mereu=always | O vecinii=neighbor+PLURAL+DEFINITE | Mb cu_generozitate=generously .
      also: M , S (V (T O Mb) / T V (O Mb)) / S (V (T O Mb) / T V (O Mb)) , M
      not: pensiei > pensia / pensie / de pensia @preposition-takes-case(în_ciuda,GENITIVE)
    despite-obstacles.4:
      say: V trebuie=must | Vb să=SUBJUNCTIVE respectați=obey:a_respecta+you-plural | O regulile=rule+PLURAL+DEFINITE | L2 chiar=even:chiar>even-if@even-if-with(chiar_dacă) dacă=if | V2 par=seem+they | C2 absurde=absurd .
      also: L2 V2 C2 , V Vb O
    despite-obstacles.5:
      say: M în_ciuda=despite@despite-with(în_ciuda) câtorva=a-few+GENITIVE>several eșecuri=setback+PLURAL , | V suntem=be+we | T în_continuare=still:în_continuare | C optimiști=optimistic | Mb@detail-after-description în_privința=in-terms-of>about rezultatului=outcome+GENITIVE .
      also:
        - (V T) C Mb , M / M , T V C Mb / M , V C T Mb
        - V C T Mb , M
    story.1:
      say: S Nina=nina | V vrea=want | Vb să=SUBJUNCTIVE privească=watch:a_privi | O stelele=star+PLURAL+DEFINITE , | L2 pe_când=whereas | S2 Leo=leo | V2 vrea=want | V2b să=SUBJUNCTIVE rămână=stay | P2 lângă=next-to șemineu=fireplace .
      clauses: 2=main
    story.2:
      say: S eu=i | V urc=climb>go+up | P pe=on deal=hill | L2 chiar_dacă=even-if | V2 trebuie=must | V2b să=SUBJUNCTIVE merg=go+i | M2 singură=alone .
    story.3:
      say: M în_ciuda=despite vântului=wind+GENITIVE înghețat=icy , | S Leo=leo | R îi=she+DATIVE>her | V cară=carry | O telescopul=telescope+DEFINITE | L2 și=and | V2 bombăne=grumble | M2 întruna=constantly .
      clauses: 2=main
    story.4:
      say: P în=in>at vârf=top , | V se=REFLEXIVE uită=look+he | M prin=through telescop=telescope | L2 și=and | E2 i=he+DATIVE | V2 se=REFLEXIVE taie=cut>gasp | S2@subject-after-verb respirația=gasp:a_i_se_tăia_respirația+PART | M2 de=of uimire=amazement .
      clauses: 2=main
    story.5:
      say: T două=two ore=hour+PLURAL mai_târziu=later , | S Nina=nina | V vrea=want | M cu_disperare=desperately | Vb să=SUBJUNCTIVE meargă=go | P acasă=home:acasă , | L2 pe_când=whereas | S2 Leo=leo | V2 refuză=refuse | V2b să=SUBJUNCTIVE plece=leave .
      clauses: 2=main
  questions:
    - Ce face Leo la urcare? | Cară telescopul. | Cântă un cântec. | Face fotografii.
    - Cine vrea să meargă acasă până la urmă? | Nina. | Leo. | Amândoi.
