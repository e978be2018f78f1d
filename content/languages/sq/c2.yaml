understatement:
  title: Të thuash më pak se ç'mendon
  patterns:
    double-negative:
      name: Të pohosh duke mohuar të kundërtën
      shape:
        - S nuk është i / e pa+C
        - S nuk është pa …
        - nuk mund të them se nuk V
      notes: double-negative negation-with(nuk)
      forms:
        - i mundur → i pamundur → nuk është i pamundur
        - me vlerë → pa vlerë → nuk është pa vlerë
    dry-irony:
      name: Të flasësh me ironi të thatë
      shape:
        - S vështirë se V C
        - S nuk është tamam C
        - S ishte gjithçka , por jo C
      notes: understatement-with(vështirë_se) understatement-with(nuk_është_tamam)
  sentences:
    double-negative.1:
      say: V nuk=not është=be | C e=LINKER pazakontë=unusual@double-negative | L2 që=that-clause:që | S2 çmimet=price | V2 të=SUBJUNCTIVE luhaten=fluctuate | T2 në=in>at këtë=this kohë=time të=of vitit=year .
      clauses: 2=S
      also:
        - T2 V C L2 (S2 V2) / V C L2 (T2 S2) V2 / V C L2 V2 S2 T2 / V C V2 S2 T2 ~L2 / L2 S2 V2 T2 V C
        - V C L2 T2 V2 S2 / V C T2 L2 S2 V2
      not: nuk është > jo është @word-for-this-sense(nuk,jo) / është nuk @negation-before-verb / mos është @word-for-this-sense(nuk,mos)
    double-negative.2:
      say: S propozimi=proposal juaj=your:juaj | V nuk=not është=be | C pa=without@double-negative vlerë=merit , | L2 por=but | V2 kërkon=require>need | O2 [ një=INDEFINITE ] buxhet=budget më=more:më realist=realistic .
      clauses: 2=main
      not: pa vlerë > vlerë pa @word-before-noun(pa) / pa vlerës / pa vlere @preposition-takes-case(pa,ACCUSATIVE)
    double-negative.3:
      say: S një=INDEFINITE pajtim=reconciliation midis=between dy=two familjeve=family | V nuk=not është=be | C i=LINKER pamundur=impossible@double-negative , | T [ madje=even ] as=neither>even tani=now .
      also:
        - (T S) V C / S V T C
        - T V C S / V C S , T
      not: i pamundur > e pamundur @adjective-agrees / pamundur @word-needed(i) / i nuk mundur @form-of-word(i_mundur,i_pamundur)
    double-negative.4:
      say: V nuk=not mund=can | Vb të=SUBJUNCTIVE them=say+i | L2 se=that-clause | V2 nuk=not>none@double-negative ndiej=feel+i | O2 mall=nostalgia për=for vitet=year [ e_mia=my ] studentore=student:studentor .
      clauses: 2=O
    double-negative.5:
      say: V nuk=not jemi=be+we | C në_padijeni=unaware@double-negative | M të=of rreziqeve=risk të=of një=INDEFINITE udhëtimi=journey kaq=so-degree:kaq>such të=LINKER mundimshëm=arduous .
    dry-irony.1:
      say: V2 të=SUBJUNCTIVE humbësh=lose+one-general | O2 tri=three çadra=umbrella | T2 në=in një=one javë=week | X vështirë_se=hardly-ironic@understatement-with(vështirë_se) | V është=be | C provë=proof e=of një=INDEFINITE kujtese=memory të=LINKER pagabueshme=infallible .
      clauses: 2=S
      also:
        - V2 T2 O2 X V C / X V C V2 O2 T2
        - T2 V2 O2 X V C
      not: vështirë_se është > vështirë_se jetë @verb-form-after(se,INDICATIVE) / është vështirë_se @word-before-word(vështirë_se,është) / vështirësi është @understatement-with(vështirë_se)
    dry-irony.2:
      say: S hoteli=hotel ynë=our midis=between aeroportit=airport dhe=and autostradës=highway | V ishte=be+IMPERFECT | C gjithçka=everything>anything-but@understatement-with(gjithçka_por_jo) , por=but jo=not:jo i=LINKER qetë=tranquil .
      also: hoteli ynë midis autostradës dhe aeroportit ishte gjithçka, por jo i qetë.
      not: por jo > por nuk @word-for-this-sense(jo,nuk) / por mos @word-for-this-sense(jo,mos) / jo por @word-before-word(por,jo)
    dry-irony.3:
      say: X duke_gjykuar_nga=judging-by mesazhi=message yt=your , | S shkurtësia=brevity | V nuk=not është=be | Xb tamam=exactly@understatement-with(nuk_është_tamam) | C pika=strong-point:pikë jote=your më=SUPERLATIVE e=LINKER fortë=great-degree:i_fortë .
      also:
        - S V Xb C , X / S , X , V Xb C / X , C V Xb S
        - X , V Xb C S
    dry-irony.4:
      say: S dy=two karota=carrot dhe=and një=INDEFINITE patate=potato e=LINKER ftohtë=cold | X vështirë_se=hardly-ironic@understatement-with(vështirë_se) | V janë=be | C [ një=INDEFINITE ] darkë=dinner e=LINKER begatë=opulent .
      also:
        - një patate e ftohtë dhe dy karota vështirë se janë një darkë e begatë.
        - X V C S
      not: vështirë_se janë > vështirë_se jenë @verb-form-after(se,INDICATIVE) / janë vështirë_se @word-before-word(vështirë_se,janë) / vështirë_se @word-needed(janë)
    dry-irony.5:
      say: S shpjegimi=explanation i_saj=her , | X@aside-after-phrase plot=full [ me=with>of ] zhargon=jargon teknik=technical , | V ishte=be+IMPERFECT | C gjithçka=everything>anything-but@understatement-with(gjithçka_por_jo) , por=but jo=not:jo i=LINKER dobishëm=helpful | E për=for>to një=INDEFINITE fillestar=beginner .
      also: E , S , X , V C / S , X , E V C / X , S V C E
    story.1:
      say: T pas=after orësh=hour të=LINKER tëra=whole:i_tërë pune=work-noun të=LINKER mundimshme=painstaking , | S Omari=omar | V i=DATIVE shërbeu=serve+AORIST | R Sarës=sara | O një=INDEFINITE tortë=cake ditëlindjeje=birthday krejtësisht=completely të=LINKER zezë=black .
    story.2:
      say: X vështirë_se=hardly-ironic | V është=be+it | C kryevepër=masterpiece , | L2 por=but | S2 mesi=middle | V2 nuk=not është=be | C2 krejt=wholly>entirely pa=without shije=flavor .
      clauses: 2=main
    story.3:
      say: M i=LINKER indinjuar=indignant , | S Omari=omar | V u=REFLEXIVE përpoq=try+AORIST | Vb të=SUBJUNCTIVE priste=cut | O një=INDEFINITE fetë=slice | L2 dhe=and | S2 thika=knife | V2 u=REFLEXIVE thye=break-intransitive+AORIST .
      clauses: 2=main
    story.4:
      say: T pastaj=then | V@verb-before-new-subject mbërriti=arrive+AORIST | S Tomi=tom | M me=with një=INDEFINITE tortë=cake të=LINKER përsosur=impeccable , | O2 të_cilën=RELATIVE | S2 Sara=sara | V2 e=OBJECT kishte=PAST_PERFECT porositur=order | T2 një=one javë=week më_parë=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T pas=after dhjetë=ten vjetësh=year martese=marriage , | X@aside-after-phrase i=LINKER dashur=dear , | S kjo=this gjëmë=calamity | V nuk=not ishte=be+IMPERFECT | C krejt=wholly e=LINKER papritur=unexpected .
  questions:
    - Çfarë ndodhi kur Omari u përpoq të priste një fetë? | U thye thika. | Ra pjata. | Lëndoi gishtin.
    - Pse solli Tomi një tortë? | E kishte porositur Sara. | Omari kishte kërkuar ndihmë. | Kishte tepruar në restorant.

speeches:
  title: Fjalimet
  patterns:
    rhetorical-question:
      name: Pyetje që nuk pret përgjigje
      shape:
        - kush nuk V … ?
        - si mund të V … ?
        - vërtet V se … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Të baraspeshosh dy të kundërta
      shape:
        - S V C , kurse S V C
        - V jo për të V , por për të V
      notes: parallel-halves whereas-with(kurse) fixed-pair(jo,por)
  sentences:
    rhetorical-question.1:
      say: S kush=who@rhetorical-question prej=from:prej>among nesh=we+ABLATIVE | V nuk=not i=DATIVE është=PERFECT dorëzuar=succumb | T [ kurrë=never ] | R tundimit=temptation+DATIVE | L2 për=for | V2@infinitive-first të=INFINITIVE shtyrë=postpone | O2 një=INDEFINITE detyrë=task të=LINKER vështirë=difficult ?
      clauses: 2=in-R
      also: S T V R L2 V2 O2
      not: kush prej nesh > kë prej nesh / kujt prej nesh @subject-case(NOMINATIVE) / kush prej ne @preposition-takes-case(prej,ABLATIVE)
    rhetorical-question.2:
      say: O çfarë=what@rhetorical-question | V do=FUTURE të=SUBJUNCTIVE mendojnë=think | S@subject-after-verb pasardhësit=posterity | M për=about ne=we | L2 nëse=if | V2 çojmë_dëm=squander+we | O2 gjithçka=everything | O3 [ që=RELATIVE ] | V3 kemi=PERFECT+we trashëguar=inherit ?
      clauses: 3=in-O2
      also:
        - (O V M S / S O V M) L2 V2 O2 O3 V3 / L2 V2 O2 O3 V3 , O V (S M)
        - L2 V2 O2 O3 V3 , S O V M
    rhetorical-question.3:
      say: O çfarë=what@rhetorical-question dobie=use-benefit+ABLATIVE | V ka=have>be | S një=INDEFINITE talent=talent i=LINKER madh=great-degree | M pa=without këmbënguljen=tenacity | L2 për=for | V2@infinitive-first ta=INFINITIVE+OBJECT përfunduar=finish | O2 punën=work-noun ?
      clauses: 2=in-M
      also: M L2 V2 O2 , O V S / S M L2 V2 O2 , O V / S O V M L2 V2 O2
      not: dobie > dobia / dobinë / dobitë @preposition-takes-case(çfarë,ABLATIVE)
    rhetorical-question.4:
      say: M si=how@rhetorical-question | V mund=can | Vb të=SUBJUNCTIVE toleroja=condone+i | O një=INDEFINITE sjellje=behavior kaq=so-degree:kaq>such të=LINKER pashpirt=callous | L2 dhe=and | X2 [ prapë=nevertheless:prapë ] | V2 ta=SUBJUNCTIVE+OBJECT quaja=call-name | O2 veten=self | C2 mjeke=doctor+FEMININE ?
      clauses: 2=main
      also:
        - M V Vb O L2 V2 (X2 O2) C2
        - M V Vb O L2 V2 O2 C2 X2
    rhetorical-question.5:
      say: X vërtet=really@rhetorical-question | V besoni=believe+you-plural | L2 se=that-clause | S2 uji=water i=LINKER pastër=clean | V2 është=be | C2 thjesht=simply>only [ një=INDEFINITE ] mall=commodity si=like-similar çdo=every>any tjetër=other ?
      clauses: 2=O
      also:
        - V X L2 S2 V2 C2
        - vërtet besoni se uji i pastër është thjesht si çdo mall tjetër?
      not: besoni se > beson se @form-matches-listener / besoni sa / besoni nëse @that-clause-with(se)
    balanced-opposites.1:
      say: S besimi=trust-noun | V ndërtohet=build+PASSIVE | T gjatë=during shumë=many viteve=year , | L2 por=but@parallel-halves | V2 humbet=lose+it | T2 në=in [ pak=few ] sekonda=second-time .
      clauses: 2=main
      also:
        - S V T , L2 T2 V2
        - S T V , L2 (T2 V2)
    balanced-opposites.2:
      say: S fama=fame | V është=be | C e=LINKER zhurmshme=loud dhe=and kalimtare=ephemeral , | L2 kurse=whereas@parallel-halves | S2 miqësia=friendship e=LINKER vërtetë=genuine | V2 [ është=be ] | C2 e=LINKER qetë=quiet dhe=and jetëgjatë=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S V2 C
        - fama është kalimtare dhe e zhurmshme, kurse miqësia e vërtetë është jetëgjatë dhe e qetë.
        - fama është kalimtare dhe e zhurmshme, kurse miqësia e vërtetë është e qetë dhe jetëgjatë.
        - fama është e zhurmshme dhe kalimtare, kurse miqësia e vërtetë është jetëgjatë dhe e qetë.
      not: kurse > sesa / sepse / sikur @whereas-with(kurse)
    balanced-opposites.3:
      say: V kemi=PERFECT+we ardhur=come | L2 jo=not:jo@fixed-pair(jo,por) për=for>so-that | V2@infinitive-first të=INFINITIVE vajtuar=lament | O2 të_shkuarën=past-noun , | L3 por=but-rather për=for>so-that | V3@infinitive-first t'u=INFINITIVE+REFLEXIVE përgatitur=prepare | M3 për=for të_ardhmen=future .
      clauses: 3=beside-2
      also: kemi ardhur për t'u përgatitur për të ardhmen, jo për të vajtuar të shkuarën.
      not: por > ose / sesa / sepse @fixed-pair(jo,por)
    balanced-opposites.4:
      say: M në=in vetmi=solitude | V mësova=learn+i+AORIST | Vb të=SUBJUNCTIVE kuptoj=understand | O veten=self , | L2 [ kurse=whereas>and@parallel-halves ] | M2 në=in shoqëri=companionship | V2 [ mësova=learn+i+AORIST ] | V2b të=SUBJUNCTIVE kuptoj=understand | O2 të_tjerët=other .
      clauses: 2=main
      also:
        - V Vb O M , L2 V2 V2b O2 M2 / M V Vb O , L2 M2 O2 ~V2b
        - V M Vb O , L2 (V2 M2) V2b O2 / V Vb O M , L2 M2 V2 V2b O2
    balanced-opposites.5:
      say: M me=with çdo=every mik=friend të=LINKER ri=new , | S hidhërimet=sorrow tona=our | V pakësohen=diminish | L2 dhe=and@parallel-halves | S2 gëzimet=joy [ tona=our ] | V2 shumohen=multiply .
      clauses: 2=main
      also:
        - M , (V S) L2 (V2 S2) / S V L2 S2 V2 M / M , S2 V2 L2 S V
        - S V M L2 S2 V2
      not: shumohen > shumohet / shumohemi @verb-agrees / shumojnë @transitive-pair(shumohem,shumoj)
    story.1:
      say: S bashkia=town:bashki | V kishte_ndër_mend=plan-verb+IMPERFECT | Vb të=SUBJUNCTIVE shembte=demolish | O urën=bridge e=LINKER vjetër=old të=LINKER rrënuar=derelict , | L2 prandaj=so | S2 zoti_Silva=mr-silva | V2 u=REFLEXIVE ngrit=stand-up+AORIST | M2 për=for>so-that të=INFINITIVE folur=speak .
      clauses: 2=main
    story.2:
      say: S cili=which prej=from:prej>of jush=you-plural | V nuk=not ka=PERFECT mësuar=learn | Vb të=SUBJUNCTIVE peshkojë=fish-verb | P nga=from ajo=that urë=bridge | L2 kur=when-link>as | V2 ishte=be+IMPERFECT | C2 fëmijë=child ?
    story.3:
      say: S ajo=it | O na=we | V mbajti=hold+AORIST>support | T në=in rininë=youth tonë=our | L2 dhe=and | S2 ne=we | V2 duhet=must | V2b ta=SUBJUNCTIVE+it mbajmë=hold>support | T2 në=in pleqërinë=old-age e_saj=her>its .
      clauses: 2=main
    story.4:
      say: T pas=after duartrokitjeve=applause të=LINKER stuhishme=resounding , | S dikush=someone | V pyeti=ask+AORIST | T2 sa_kohë=how-long | V2 do=FUTURE të=SUBJUNCTIVE zgjaste=take-time | S2@subject-after-verb planifikimi=plan-verb:planifikoj+VERBAL_NOUN i=of riparimeve=repair-noun .
      clauses: 2=O
    story.5:
      say: S zoti_Silva=mr-silva | V nxori=take-out+AORIST>take | P nga=from çanta=bag | O vizatimet=drawing>technical-drawing e=LINKER përpikta=meticulous | O2 që=RELATIVE | V2 kishte=PAST_PERFECT+he përfunduar=finish | T2 njëzet=twenty vjet=year më_parë=earlier .
      clauses: 2=in-O
  questions:
    - Çfarë u kujtoi zoti Silva dëgjuesve? | Si mësuan të peshkonin. | Rrugën për në shkollë. | Një përmbytje të madhe.
    - Çfarë kishte në çantë? | Vizatimet për riparimet. | Fotografi të gruas. | Një gur nga ura.

contracts:
  title: Kontratat
  patterns:
    rights-and-duties:
      name: Të përcaktosh të drejta dhe detyrime
      shape:
        - S ka të drejtë të V O
        - S detyrohet të V O
      notes: formal-right-with(ka_të_drejtë_të) formal-duty-with(detyrohet_të) verb-form-after(të,SUBJUNCTIVE)
    remote-condition:
      name: Të parashikosh një rast me pak gjasa
      shape:
        - në rast se S V , S do të V
        - në qoftë se S do të V , S do të V
      notes: remote-condition-with(në_rast_se) remote-condition-with(në_qoftë_se)
  sentences:
    rights-and-duties.1:
      say: S qiramarrësi=tenant | V ka=have të_drejtë=right-entitlement>entitled@formal-right-with(ka_të_drejtë_të) | Vb ta=SUBJUNCTIVE+OBJECT përdorë=use | O kopshtin=garden | L2 dhe=and | V2 detyrohet=obliged:detyrohem@formal-duty-with(detyrohet_të) | V2b ta=SUBJUNCTIVE+it mirëmbajë=maintain .
      clauses: 2=main
      also: S V2 V2b O L2 V Vb
      not: detyrohet ta mirëmbajë > detyron ta mirëmbajë @word-for-this-sense(detyrohet,detyron) / detyrohet ta mirëmban @verb-form-after(të,SUBJUNCTIVE) / detyrohen ta mirëmbajë @verb-agrees
    rights-and-duties.2:
      say: S të_gjithë=all punonjësit=employee | V janë=be të=LINKER detyruar=obliged>require@formal-duty-with(janë_të_detyruar_të) | Vb t'u=SUBJUNCTIVE+DATIVE përmbahen=adhere | O rregullave=rule+DATIVE të=LINKER rrepta=stringent të=of sigurisë=safety në=in laborator=laboratory .
      also:
        - të gjithë punonjësit në laborator janë të detyruar t'u përmbahen rregullave të rrepta të sigurisë.
        - në laborator, të gjithë punonjësit janë të detyruar t'u përmbahen rregullave të rrepta të sigurisë.
      not: janë të detyruar > kanë të detyruar @formal-duty-with(janë_të_detyruar_të) / janë i detyruar @adjective-agrees / është të detyruar @verb-agrees
    rights-and-duties.3:
      say: S kontrata=contract | V përcakton=stipulate@formal-duty-with(përcakton_se_duhet) | L2 se=that-clause | V2 duhet=must | V2b të=SUBJUNCTIVE paguajmë=pay+we | O2 çdo=every faturë=invoice | T2 brenda=within tridhjetë=thirty ditëve=day .
      clauses: 2=O
      also:
        - S V L2 (T2 V2-V2b) O2
        - S V L2 V2 V2b T2 O2
    rights-and-duties.4:
      say: M si=as përfituese=beneficiary+FEMININE e=LINKER vetme=sole , | S [ ju=you:ju ] | V keni=have të_drejtë=right-entitlement@formal-right-with(keni_të_drejtë_të) | Vb ta=SUBJUNCTIVE+OBJECT pranoni=accept ose=or [ ta=SUBJUNCTIVE+OBJECT ] refuzoni=refuse | O trashëgiminë=inheritance .
      also:
        - S , M , V Vb O / S V Vb O , M / S V , M , Vb O
        - si përfituese e vetme, ju keni të drejtë ta pranoni trashëgiminë ose ta refuzoni.
        - si përfituese e vetme, ju keni të drejtë ta refuzoni ose ta pranoni trashëgiminë.
      not: keni të_drejtë > jeni të_drejtë / keni drejt @fixed-expression(kam_të_drejtë) / ke të_drejtë @polite-you(keni)
    rights-and-duties.5:
      say: S çdo=every pjesëmarrës=participant | V ka=have | O të_drejtën=right-entitlement@formal-right-with(ka_të_drejtën) e=of anonimatit=anonymity , | O2 të_cilën=RELATIVE | S2 studiuesit=researcher | V2 kanë=have [ për=for ] detyrë=duty@formal-duty-with(kanë_për_detyrë_të) | V2b ta=SUBJUNCTIVE+OBJECT mbrojnë=protect .
      clauses: 2=in-O
      also:
        - S V O , O2 V2 V2b S2
        - S V O , O2 V2 S2 V2b
    remote-condition.1:
      say: L2 në_rast_se=in-case>if@remote-condition-with(në_rast_se) | S2 njëra=one>any palë=party-contract | V2 nuk=not>fail-to [ i=OBJECT ] përmbush=fulfill | O2 detyrimet=obligation kontraktore=contractual , | S marrëveshja=agreement | V përfundon=finish>end-verb | T menjëherë=immediately .
      also:
        - S (V T) L2 S2 V2 O2 / L2 S2 V2 O2 , (S T V / V T S)
        - S , L2 S2 V2 O2 , V T
        - V T S L2 S2 V2 O2
      not: nuk i përmbush > mos i përmbush @word-for-this-sense(nuk,mos) / nuk i përmbushë @verb-form-after(në_rast_se,INDICATIVE) / i nuk përmbush @word-before-word(nuk,i)
    remote-condition.2:
      say: L2 në_rast_se=in-case>if@remote-condition-with(në_rast_se) | V2 nuk=not>fail-to e=OBJECT shlyeni=repay+you:ju | O2 kredinë=loan | T2 në_kohë=on-time , | V@verb-before-new-subject [ do=FUTURE të=SUBJUNCTIVE ] grumbullohet=accrue | S@new-subject-last kamatë=interest-money shtesë=additional .
      also:
        - L2 (V2 T2 O2 / O2 V2 T2) , V S / V S L2 V2 (O2 T2)
        - në rast se nuk shlyeni kredinë në kohë, do të grumbullohet kamatë shtesë.
        - në rast se nuk shlyeni në kohë kredinë, do të grumbullohet kamatë shtesë.
        - do të grumbullohet kamatë shtesë në rast se nuk shlyeni kredinë në kohë.
        - L2 V2 (O2 T2) , S V / S V L2 V2 (O2 T2)
      not: në_rast_se > në_rast @word-needed(se) / megjithëse / për_shkak_të @remote-condition-with(në_rast_se)
    remote-condition.3:
      say: M në=in rastin=case@remote-condition-with(në_rastin_e) pak=a-little>unlikely të=LINKER mundshëm=likely>unlikely të=of një=INDEFINITE mosmarrëveshjeje=dispute , | V@verb-before-new-subject do=FUTURE të=SUBJUNCTIVE ndërmjetësojë=mediate | S@new-subject-last një=INDEFINITE eksperte=expert+FEMININE e=LINKER pavarur=independent .
      also:
        - M , S V / (S V) M
        - S , M , V
    remote-condition.4:
      say: L2 në_rast_se=in-case>if@remote-condition-with(në_rast_se) | V2@verb-before-new-subject lind=arise | S2 ndonjë=any dyshim=doubt-noun | M2 për=about origjinalitetin=authenticity e=of pikturës=painting , | V [ do=FUTURE të=SUBJUNCTIVE ] rimbursojmë=refund-verb+we | O çmimin=price e=LINKER plotë=whole:i_plotë .
      also:
        - V O L2 V2 S2 M2 / L2 (M2 V2 S2 / S2 V2 M2) , V O
        - V O L2 (M2 V2 S2 / S2 V2 M2)
      not: lind > lindë / lindur @verb-form-after(në_rast_se,INDICATIVE) / lindin @verb-agrees
    remote-condition.5:
      say: L2 në_qoftë_se=if:në_qoftë_se@remote-condition-with(në_qoftë_se) | S2 blerësit=buyer | V2 [ do=CONDITIONAL të=SUBJUNCTIVE ] tërhiqeshin=withdraw | P2 nga=from shitja=sale , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT humbnin=forfeit+they | M përfundimisht=irrevocably | O kaparin=deposit .
      also:
        - L2 S2 V2 P2 , (V O) M / L2 V2 P2 , S2 V (M O) / S2 V (M O) L2 V2 P2 / S2 , L2 V2 P2 , V (M O)
        - L2 V2 S2 P2 , V (M O) / V (M O) L2 S2 V2 P2
    story.1:
      say: L2 para_se=before:para_se | V2 ta=SUBJUNCTIVE+OBJECT linte=leave-behind | O2 macen=cat | P2 te=at>with Mia=mia , | S zoti_Silva=mr-silva | R i=she+DATIVE | V dorëzoi=hand-verb+AORIST | O një=INDEFINITE kontratë=contract të=LINKER hollësishme=detailed .
    story.2:
      say: S macja=cat | V ka=have të_drejtë=right-entitlement>entitled | Vb të=SUBJUNCTIVE përdorë=use | O divanin=sofa , | L2 kurse=whereas>and | S2 ju=you:ju | V2 detyroheni=obliged:detyrohem | V2b ta=SUBJUNCTIVE+OBJECT shërbeni=serve | O2 mëngjesin=breakfast | T2 në=at:në pesë=five .
      clauses: 2=main
    story.3:
      say: L2 në_rast_se=in-case>if | V2 nuk=not>fail-to zgjoheni=wake-up+you:ju , | S macja=cat | V do=FUTURE ta=SUBJUNCTIVE+OBJECT shprehë=express | M pa=without vonesë=delay | O pakënaqësinë=grievance e_saj=her>its .
    story.4:
      say: S Mia=mia | V u=REFLEXIVE bind=obey+AORIST | M me_zell=diligently | L2 dhe=and | T2 për=for një=one javë=week të=LINKER tërë=whole:i_tërë | V2 nuk=not u=REFLEXIVE vonua=late:vonohem+she+AORIST | T2b asnjëherë=never:asnjëherë .
      clauses: 2=main
    story.5:
      say: L2 kur=when-link | V2 u=REFLEXIVE kthye=return+AORIST | S2 zoti_Silva=mr-silva , | S klientët=client e_saj=her të=LINKER mahnitur=astonished | V iu=he+REFLEXIVE lutën=beg+AORIST | V3 ta=SUBJUNCTIVE+OBJECT zgjaste=prolong | O3 kontratën=contract .
      clauses: 3=O
  questions:
    - Çfarë duhej të bënte Mia sipas kontratës? | Të shërbente mëngjesin në pesë. | Të ujiste kopshtin. | Të telefononte çdo mbrëmje.
    - Pse donin klientët që kontrata të vazhdonte? | Mia më në fund ishte e përpiktë. | Mia kishte ulur çmimet. | U pëlqente të luanin me macen.

research:
  title: Kërkimi shkencor
  patterns:
    to-what-extent:
      name: Në ç'masë është e vërtetë diçka
      shape:
        - S V në ç'masë S V O
        - S V C për aq sa V
      notes: extent-with(në_ç'masë) extent-with(për_aq_sa)
    denying-an-inference:
      name: Të hedhësh poshtë një përfundim të nxituar
      shape:
        - S nuk do të thotë se S V
        - fakti që … nuk vërteton se …
      notes: deny-inference-with(nuk_do_të_thotë_se) that-clause-with(se)
  sentences:
    to-what-extent.1:
      say: S studimi=study-noun | V shqyrton=examine | M2 [ se=that-clause ] në=in>to ç'~=what masë=extent@extent-with(në_ç'masë) | V2 ndikon=affect | S2 mungesa=lack-noun e=of gjumit=sleep-noun | O2 në=in aftësinë=ability njohëse=cognitive .
      clauses: 2=O
      also: S V M2 (S2 V2 O2 / V2 O2 S2)
      not: masë > masa / masën / masës @fixed-expression(në_ç'masë)
    to-what-extent.2:
      say: T ende=yet | V nuk=not [ e=it ] dimë=know+we | M2 [ se=that-clause ] në=in>to ç'~=what>which masë=extent@extent-with(në_ç'masë) | V2 [ e=OBJECT ] pengon=hinder | S2 zhurma=noise | O2 komunikimin=communication midis=between balenave=whale .
      clauses: 2=O
      also:
        - (T V) M2 (S2 V2) O2
        - (T V) M2 V2 O2 S2 / M2 (S2 V2) O2 , (T V)
    to-what-extent.3:
      say: S një=INDEFINITE hipotezë=hypothesis | V është=be | C e=LINKER dobishme=useful | L2 vetëm=only për=for aq=so-degree>extent@extent-with(për_aq_sa) sa=as:sa | V2 mund=can | V2b të=SUBJUNCTIVE testohet=test-verb+PASSIVE .
      also:
        - L2 V2 V2b , S V C
        - V C S L2 V2 V2b
      not: aq sa > aq si / aq se / ashtu sa @fixed-pair(aq,sa)
    to-what-extent.4:
      say: V [ e=OBJECT ] kisha=PAST_PERFECT+i nënvlerësuar=underestimate | O shkallën=degree@extent-with(shkalla_në_të_cilën) | M2 në=in>to të_cilën=RELATIVE | S2 paragjykimet=preconception e_mia=my | V2 mund=can | V2b t'i=SUBJUNCTIVE+OBJECT shtrembëronin=skew | O2 rezultatet=result .
      clauses: 2=in-O
      also:
        - V O M2 V2 V2b O2 S2
        - V O M2 V2 V2b S2 O2
      not: të_cilën > të_cilin / e_cila / së_cilës @relative-word-form
    to-what-extent.5:
      say: M në=in>to ç'~=what>which masë=extent@extent-with(në_ç'masë) | V varet=depend | S saktësia=accuracy e=of parashikimeve=forecast:parashikim tuaja=your:juaj | O nga=from>on të_dhënat=data meteorologjike=meteorological lokale=local:lokal ?
      also:
        - M S V O / S M V O / M V O S
        - në ç'masë varet saktësia e parashikimeve tuaja nga të dhënat lokale meteorologjike?
    denying-an-inference.1:
      say: S një=INDEFINITE korrelacion=correlation midis=between dy=two gjërave=thing | V nuk=not do_të_thotë=mean@deny-inference-with(nuk_do_të_thotë_se) | L2 se=that-clause | S2 njëra=one | V2 shkakton=cause | O2 tjetrën=other .
      clauses: 2=O
      not: se > sa / për / sepse @that-clause-with(se)
    denying-an-inference.2:
      say: S [ vetëm=only ] fakti=fact>because | L2 që=that-clause:që | S2 një=INDEFINITE profesor=professor i=LINKER shquar=eminent | V2 mbështet=support | O2 një=INDEFINITE teori=theory | V nuk=not do_të_thotë=mean@deny-inference-with(nuk_do_të_thotë_se) | L3 se=that-clause | S3 [ ajo=it ] | V3 është=be | C3 e=LINKER saktë=correct .
      clauses: 2=in-S 3=O
      also: S L3 S2 V2 O2 V L2 S3 V3 C3
    denying-an-inference.3:
      say: S ndryshimi=change-noun | V është=be | C pothuajse=almost i=LINKER padukshëm=imperceptible , | L2 por=but | M2 [ nga=from kjo=this ] | V2 nuk=not rrjedh=follow-logically@deny-inference-with(nuk_rrjedh_se) | L3 se=that-clause | V3 mund=can | V3b ta=SUBJUNCTIVE+it shpërfillim=ignore+we .
      clauses: 2=main 3=S2
      also:
        - S V C , L2 V2 M2 L3 V3 V3b
        - V C S , L2 (M2 V2) L3 V3 V3b
      not: nuk rrjedh > jo rrjedh @word-for-this-sense(nuk,jo) / rrjedh nuk @negation-before-verb / nuk rrjedhin @verb-agrees
    denying-an-inference.4:
      say: S gjetja=find+VERBAL_NOUN e=of këtyre=this artefakteve=artifact këtu=here | V nuk=not vërteton=prove@deny-inference-with(nuk_vërteton_se) | L2 se=that-clause | S2 [ ato=they ] | V2 janë=PERFECT+PASSIVE bërë=make | P2 këtu=here .
      clauses: 2=O
      also: gjetja këtu e këtyre artefakteve nuk vërteton se ato janë bërë këtu.
      not: janë bërë > jenë bërë @verb-form-after(se,INDICATIVE) / kanë bërë @form-needed(PASSIVE) / është bërë @verb-agrees
    denying-an-inference.5:
      say: M nga=from prova=evidence kaq=so-degree:kaq>such të=LINKER pakta=meager | V nuk=not [ mund=can | Vb të=SUBJUNCTIVE ] nxirret_përfundimi=conclude+PASSIVE@deny-inference-with(nuk_mund_të_nxirret_përfundimi) | L2 se=that-clause | S2 ky=this aditiv_ushqimor=food-additive | V2 është=be | C2 i=LINKER padëmshëm=harmless .
      clauses: 2=C
      also:
        - V Vb M L2 S2 V2 C2 / V Vb L2 S2 V2 C2 M
        - (M V Vb / V Vb M) L2 V2 C2 S2
    story.1:
      say: S Nina=nina | V po=PROGRESSIVE maste=measure+IMPERFECT | M2 në=in>to ç'~=what masë=extent | V2 ndikon=influence-verb | S2 ngjyra=color | O2 në=in sjelljen=behavior e=of bletëve=bee .
      clauses: 2=O
    story.2:
      say: S rezultatet=result e_saj=her | V dukeshin=seem+IMPERFECT | C të=LINKER padyshimta=unequivocal , | L2 sepse=because | S2 pothuajse=almost çdo=every bletë=bee | V2 fluturonte=fly+IMPERFECT | P2 te=to lulet=flower blu=blue pranë=next-to gardhit=fence të=of Sarës=sara .
    story.3:
      say: S fakti=fact | L2 që=that-clause:që | V2 mblidhen=gather+they | P2 atje=there | V nuk=not vërteton=prove | L3 se=that-clause | V3 preferojnë=prefer+they | O3 ngjyrën=color blu=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V doli=turn-out+AORIST | L2 se=that-clause | S2 vajza=daughter e=LINKER vogël=small e=of Sarës=sara | V2 u=DATIVE+PLURAL shërbente=serve+IMPERFECT | M2 tinëz=surreptitiously | R2 bletëve=bee | O2 ujë=water me=with sheqer=sugar .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V rishikoi=revise+AORIST | O metodologjinë=methodology | L2 dhe=and | P2 në=in artikullin=article e=LINKER botuar=publish | V2 falënderoi=thank+AORIST | O2 kolegen=colleague e_saj=her më=SUPERLATIVE të=LINKER re=young .
      clauses: 2=main
  questions:
    - Pse mblidheshin bletët pranë gardhit? | Një fëmijë u jepte ujë me sheqer. | Preferonin lulet blu. | Atje nuk frynte erë.
    - Kë falënderoi Nina në artikull? | Vajzën e Sarës. | Profesorin e saj. | Zotin Silva.

diplomacy:
  title: Diplomacia
  patterns:
    softened-disagreement:
      name: Të kundërshtosh butë
      shape:
        - S V O , por nuk jam i sigurt se …
        - ndoshta gaboj , por S V
        - pyes veten mos S V C
      notes: soften-with(pyes_veten_mos) soften-with(ndoshta) contrast-with(por)
    tactful-refusal:
      name: Të refuzosh me takt
      shape:
        - na vjen keq që nuk V …
        - do të V me kënaqësi , por …
      notes: tactful-refusal-with(na_vjen_keq) tactful-refusal-with(për_fat_të_keq) soften-with(do_të_preferoja)
  sentences:
    softened-disagreement.1:
      say: X me_gjithë_respektin=with-all-due-respect , | V pyes_veten=wonder+i | L2 [ se=that-clause ] mos=whether:mos@soften-with(pyes_veten_mos) | S2 kjo=this taktikë=tactic | V2 është=be | C2 disi=somewhat kundërproduktive=counterproductive .
      clauses: 2=O
      also: X , V L2 V2 (C2 S2) / V , X , L2 S2 V2 C2 / V L2 S2 V2 C2 , X
      not: se mos > se jo / sepse / sesa @indirect-question-with(mos)
    softened-disagreement.2:
      say: V e=OBJECT kuptoj=understand+i | O mërzinë=frustration tënde=your , | L2 por=but | V2 nuk=not jam=be+i | C2 i=LINKER sigurt=certain@soften-with(nuk_jam_i_sigurt) | L3 se=that-clause | S3 [ ai=he ] | V3 veproi=act+AORIST | M3 nga=from>because-of ligësia=malice .
      clauses: 2=main 3=O2
      also:
        - O V , L2 V2 C2 L3 S3 V3 M3
        - kuptoj mërzinë tënde, por nuk jam i sigurt se ai veproi nga ligësia.
      not: i sigurt > e sigurt @form-matches-speaker / të sigurt @adjective-agrees / siguri @fixed-expression(jam_i_sigurt)
    softened-disagreement.3:
      say: X [ fare_mirë=quite-possibly ] | V mund=may@soften-with(mund) | Vb të=SUBJUNCTIVE kesh=have+you>be të_drejtë=right-entitlement>right-person , | L2 por=but | X2 [ a=QUESTION ] | V2@verb-before-subject-after(a) nuk=not do=CONDITIONAL të=SUBJUNCTIVE na=we ndihmonte=help | M2 më_shumë=more | S2@new-subject-last një=INDEFINITE ton=tone më=COMPARATIVE pajtues=conciliatory ?
      clauses: 2=main
      also: (X V Vb / V X Vb / V Vb X) , L2 (X2 V2 M2 S2 / X2 V2 S2 M2 / S2 X2 V2 M2)
    softened-disagreement.4:
      say: S [ ne=we ] | V e=OBJECT shohim=see | O çështjen=matter | M paksa=slightly@soften-with(paksa) ndryshe=differently , | L2 pasi=because:pasi | S2 përfitueshmëria=profitability | V2 nuk=not është=be | C2 shqetësimi=concern ynë=our i=LINKER vetëm=sole .
      also:
        - (S V M O / O S V M / S O V M) , L2 S2 V2 C2 / L2 S2 V2 C2 , S V (O M) / S V O M , L2 C2 V2 S2
        - ne shohim çështjen paksa ndryshe, pasi përfitueshmëria nuk është shqetësimi ynë i vetëm.
        - L2 S2 V2 C2 , (O S) V M / S V M O , L2 C2 V2 S2
    softened-disagreement.5:
      say: X ndoshta=perhaps@soften-with(ndoshta) | V gaboj=mistaken:gaboj+i , | L2 por=but | S2 këto=this shifra=figure-number | V2 nuk=not duket=seem | L3 se=that-clause | V3 [ e=OBJECT ] vërtetojnë=substantiate | O3 pretendimin=claim-noun tuaj=your:juaj .
      clauses: 2=main 3=C2
      also:
        - X V , L2 V2 L3 S2 V3 O3
        - ndoshta gaboj, por këto shifra duket se nuk e vërtetojnë pretendimin tuaj.
        - ndoshta gaboj, por duket se këto shifra nuk e vërtetojnë pretendimin tuaj.
      not: tuaj > tënd @polite-you(tuaj) / juaj / tuaja @possessive-agrees
    tactful-refusal.1:
      say: L2 megjithëse=although | V2 [ e=OBJECT ] vlerësoj=appreciate+i | O2 propozimin=proposition tuaj=your:juaj bujar=generous , | V kam=have+i frikë=fear>regret@tactful-refusal-with(kam_frikë_se) | L3 se=that-clause | V3 duhet=must | V3b ta=SUBJUNCTIVE+it refuzoj=decline+i .
      clauses: 3=O
      also:
        - V L3 V3 V3b , L2 V2 O2
        - kam frikë se duhet ta refuzoj propozimin tuaj bujar, megjithëse e vlerësoj.
      not: kam frikë > jam frikë / kam frika / bëj frikë @fixed-expression(kam_frikë)
    tactful-refusal.2:
      say: E@pronoun-before-verb na=we+DATIVE | V@verb-after-clitics vjen_keq=regret@tactful-refusal-with(na_vjen_keq) | L2 që=that-clause:që | V2 nuk=not jemi=be+we në_gjendje=able | V2b ta=SUBJUNCTIVE+OBJECT subvencionojmë=subsidize | O2 festivalin=festival tuaj=your:juaj | T2 këtë=this vit=year .
      clauses: 2=S
      also:
        - E V L2 (T2 V2 V2b O2 / V2 T2 V2b O2 / V2 V2b T2 O2)
        - T2 E V L2 V2 V2b O2 / E V L2 (O2 V2-V2b T2)
      not: na vjen_keq > ne vjen_keq @experiencer-case(DATIVE) / vjen_keq na @pronoun-before-verb / na vijmë_keq @word-never-changes(vjen)
    tactful-refusal.3:
      say: V jam=be+i | C [ e=LINKER ] prekur=touched | E nga=by besimi=trust-noun juaj=your:juaj , | L2 por=but | V2 do=CONDITIONAL të=SUBJUNCTIVE preferoja=prefer+i@soften-with(do_të_preferoja) | V2b të=SUBJUNCTIVE mos=not:mos bëhesha=become>act | C2 ndërmjetëse=intermediary .
      clauses: 2=main
      also: E V C , L2 V2 V2b C2
      not: të mos bëhesha > të nuk bëhesha / të jo bëhesha @negation-with(mos) / të bëhesha mos @negation-before-verb
    tactful-refusal.4:
      say: V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT redaktoja=edit+i | M me_kënaqësi=gladly | O antologjinë=anthology , | L2 por=but | X2 për_fat_të_keq=unfortunately@tactful-refusal-with(për_fat_të_keq) | S2 orari=schedule im=my | V2 është=be | C2 plot=full .
      clauses: 2=main
      also:
        - (V M O) , L2 (X2 S2 V2 C2 / S2 X2 V2 C2 / S2 V2 X2 C2 / S2 V2 C2 , X2)
        - (V M O) , L2 X2 V2 C2 S2
    tactful-refusal.5:
      say: L2 megjithëse=although | V2 nuk=not jemi=be+we | C2 kundër=averse një=INDEFINITE bashkëpunimi=collaboration të=LINKER ardhshëm=future-adj , | X për_fat_të_keq=unfortunately@tactful-refusal-with(për_fat_të_keq) | V nuk=not mund=can | Vb t'i=SUBJUNCTIVE+OBJECT pranojmë=accept+we | O këto=this kushte=terms .
      also: L2 V2 C2 , (X V-Vb O) / (X V-Vb O) , L2 V2 C2
    story.1:
      say: S Omari=omar , | S2 i_cili=RELATIVE | V2 e=OBJECT konsideronte=consider-regard+IMPERFECT | O2 veten=self | C2 virtuoz=virtuoso të=of kitarës=guitar , | V u=REFLEXIVE ofrua=offer+AORIST | Vb të=SUBJUNCTIVE luante=play-music | T çdo=every mbrëmje=evening | P në=in restorantin=restaurant e=of Tomit=tom .
      clauses: 2=in-S
    story.2:
      say: L2 sado_që=although:sado_që | V2 e=OBJECT çmoj=value-verb+i | O2 ofertën=offer-noun tënde=your , | V nuk=not mund=can | Vb ta=SUBJUNCTIVE+OBJECT privoj=deprive+i | O familjen=family tënde=your | M nga=from>of shoqëria=companionship jote=your .
    story.3:
      say: V je=be+you | C shumë=very i=LINKER vëmendshëm=thoughtful , | L2 por=but | X2 ndoshta=perhaps | V2 e=OBJECT mbivlerëson=overestimate+you | M2 paksa=slightly | O2 sakrificën=sacrifice tonë=our .
      clauses: 2=main
    story.4:
      say: T më_në_fund=finally | S Tomi=tom | V rrëfeu=confess+AORIST | L2 se=that-clause | T2 një_herë=once | S2 këngët=song melankolike=melancholy të=of Omarit=omar | V2 kishin=PAST_PERFECT bërë=make | O2 dy=two klientë=customer | V3 të=SUBJUNCTIVE qanin=cry .
      clauses: 2=O 3=C2
    story.5:
      say: T tani=now | S Omari=omar | V luan=play-music | Tb vetëm=only në=at:në orën_e_mbylljes=closing-time | L2 dhe=and | S2 klientët=customer>guest | V2 shpërndahen=disperse | T2 brenda=within pak=few minutash=minute .
      clauses: 2=main
  questions:
    - Pse refuzoi Tomi në fillim? | Këngët e Omarit i kishin bërë klientët të qanin. | Omari kërkonte tepër para. | Restoranti ishte tepër i vogël.
    - Kur luan tani Omari? | Në orën e mbylljes. | Në drekë. | Vetëm për ditëlindje.

literature:
  title: Letërsia
  patterns:
    setting-a-scene:
      name: Të përshkruash një skenë
      shape:
        - P V S
        - S V P dhe S V P
      notes: imperfective-for-ongoing place-first new-subject-last
      forms:
        - vezullon → vezullonte
        - ngrihet → ngrihej
    foreshadowing:
      name: Të paralajmërosh atë që do të vijë
      shape:
        - T , S do të V O
        - S as që e dinte se S do të V O
      notes: foreshadow-with(do_të) form-needed(IMPERFECT)
      forms:
        - do të ndryshojë → do të ndryshonte
        - do të jetë → do të ishte
  sentences:
    setting-a-scene.1:
      say: S liqeni=lake | V vezullonte=shimmer+IMPERFECT@imperfective-for-ongoing | P nën=under>in dritën_e_hënës=moonlight | L2 dhe=and | S2 një=INDEFINITE kambanë=bell e=LINKER largët=distant | V2 jehonte=echo-verb+IMPERFECT | P2 nëpër=across>through luginë=valley .
      clauses: 2=main
      also:
        - (S V P / P V S / P S V) L2 (S2 V2 P2 / P2 V2 S2)
        - (S V P / P V S / P S V) L2 P2 S2 V2 / S2 V2 P2 L2 S V P
      not: jehonte > jehon @tense-matches-time / jehonin @verb-agrees / jehuar @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P në=in>at fund=end të=of pemishtes=orchard | V@verb-before-new-subject ngrihej=stand-up+IMPERFECT>stand@imperfective-for-ongoing | S@new-subject-last një=INDEFINITE shtëpi=house e=LINKER zymtë=austere me=with shkallë=staircase druri=wood>wooden të=LINKER shkallmuara=rickety .
      also:
        - S V P
        - P S V
        - në fund të pemishtes ngrihej një shtëpi e zymtë me shkallë të shkallmuara druri.
        - një shtëpi e zymtë me shkallë të shkallmuara druri ngrihej në fund të pemishtes.
      not: ngrihej > ngriheshin @verb-agrees / ngrinte @transitive-pair(ngrihem,ngre) / ngritur @form-needed(IMPERFECT)
    setting-a-scene.3:
      say: P jashtë=outside-adv | V@verb-before-new-subject frynte=blow+IMPERFECT@imperfective-for-ongoing | S@new-subject-last furtuna=gale , | L2 ndërsa=while | P2 brenda=inside-adv | S2 udhëtarët=traveler | V2 strukeshin=huddle+IMPERFECT | P2b rreth=around një=INDEFINITE qiriu=candle | S3 që=RELATIVE | V3 dridhej=flicker .
      clauses: 2=main 3=in-P2b
      also: (P V S / S V P / P S V / V S P) , L2 (P2 S2 V2 / S2 P2 V2 / S2 V2 P2) P2b S3 V3 / L2 (P V S / S V P / P S V / V S P) , (P2 S2 V2 / S2 P2 V2 / S2 V2 P2) P2b S3 V3 / (P2 S2 V2 / S2 P2 V2 / S2 V2 P2) P2b S3 V3 , L2 (P V S / S V P)
      not: frynte > fryn @tense-matches-time / frynin @verb-agrees / fryrë @form-needed(IMPERFECT)
    setting-a-scene.4:
      say: P lart=high-adv>high mbi=over qytetin=town e=LINKER fjetur=sleep+PARTICIPLE , | S një=INDEFINITE buf=owl i=LINKER vetmuar=solitary | V rrinte_ulur=perch+IMPERFECT@imperfective-for-ongoing | Pb në=in>on një=INDEFINITE ballkon=balcony hekuri=iron të=LINKER zbukuruar=ornate .
      also:
        - P , Pb , V S / S V (P Pb) / Pb , P , V S / P V S Pb
        - lart mbi qytetin e fjetur, një buf i vetmuar rrinte ulur në një ballkon të zbukuruar hekuri.
        - S , P , V Pb / P , Pb , S V / P V Pb S
    setting-a-scene.5:
      say: S batica=tide | V [ po=PROGRESSIVE ] tërhiqej=ebb+IMPERFECT@imperfective-for-ongoing | L2 dhe=and | S2 porti=harbor i=LINKER zbrazët=empty:i_zbrazët | V2 mbante_erë=smell+IMPERFECT | O2 kripë=salt .
      clauses: 2=main
      also: V S L2 S2 V2 O2 / S2 V2 O2 L2 S V
    foreshadowing.1:
      say: S [ ajo=she ] | V as=neither>not [ që=EMPHASIS ] [ e=it ] dinte=know+IMPERFECT | L2 se=that-clause | S2 kjo=this vogëlsi=trifle | V2 do=FUTURE@foreshadow-with(do_të_ndryshonte) të=SUBJUNCTIVE ndryshonte=change+IMPERFECT | O2 rrjedhën=course-direction e=of jetës=life së_saj=her .
      clauses: 2=O
      not: ndryshonte > ndryshoi / ndryshuar @foreshadow-with(do_të_ndryshonte) / ndryshonin @verb-agrees
    foreshadowing.2:
      say: T vite=year më_vonë=later , | S [ ai=he ] | V do=FUTURE@foreshadow-with(do_të_kujtonte) të=SUBJUNCTIVE kujtonte=remember:kujtoj+IMPERFECT | O buzëqeshjen=smile-noun e_saj=her enigmatike=inscrutable | L2 dhe=and | T2 më_në_fund=finally | V2 do=FUTURE t'ia=SUBJUNCTIVE+its kuptonte=understand+IMPERFECT | O2 domethënien=meaning:domethënie .
      clauses: 2=main
      also: (T , S V O / S T V O / S V T O / S V O T) L2 (T2 V2 O2 / V2 T2 O2 / V2 O2 T2)
    foreshadowing.3:
      say: S askush=nobody prej=from:prej>of nesh=we | V nuk=not dyshonte=suspect+IMPERFECT@foreshadow-with(nuk_dyshonte_atëherë) | T atëherë=at-that-time | L2 se=that-clause | S2 shiu=rain i=LINKER butë=gentle | V2 paralajmëronte=herald+IMPERFECT | O2 përmbytjen=flood e=of shekullit=century .
      clauses: 2=O
      also:
        - (T S) V L2 S2 V2 O2
        - T V S L2 S2 V2 O2
      not: nuk dyshonte > dyshonte @negative-concord(askush) / nuk dyshon @tense-matches-time / mos dyshonte @word-for-this-sense(nuk,mos)
    foreshadowing.4:
      say: S [ ajo=it ] | V do=FUTURE@foreshadow-with(do_të_ishte) të=SUBJUNCTIVE ishte=be+IMPERFECT | C vera=summer e_tyre=their e=LINKER fundit=last bashkë=together | T para=before përçarjes=rift midis=between familjeve=family [ të_tyre=their ] .
      also:
        - T , S V C
        - ajo do të ishte vera e fundit e tyre bashkë para përçarjes midis familjeve të tyre.
      not: ishte > është / qenë @foreshadow-with(do_të_ishte) / ishin @verb-agrees
    foreshadowing.5:
      say: T në_fund=eventually | S koha=time | V do=FUTURE@foreshadow-with(do_të_jepte) të=SUBJUNCTIVE më=i+DATIVE jepte_të_drejtë=vindicate+IMPERFECT , | L2 por=but | T2 atë=that mbrëmje=evening | S2 paralajmërimi=warning im=my | V2 u=PASSIVE prit=receive:pres+AORIST | M2 me=with përqeshje=derision .
      clauses: 2=main
      also:
        - (T S V / S T V / S V T) , L2 (T2 S2 V2 M2 / S2 T2 V2 M2 / S2 V2 M2 T2)
        - (T S V / S T V / S V T) , L2 S2 V2 T2 M2
    story.1:
      say: S mjegulla=fog | V shtrihej=lie+IMPERFECT | P mbi=over lumë=river | L2 dhe=and | S2 një=INDEFINITE figurë=figure-person e=LINKER mjerë=forlorn | V2 rrinte_ulur=sit+IMPERFECT | V3 duke=GERUND pritur=wait | O3 autobusin=bus e=LINKER fundit=last .
      clauses: 2=main 3=under-2
    story.2:
      say: V ishte=be+it+IMPERFECT | C Leo=leo , | S2 që=RELATIVE | V2 vriste_mendjen=brood+IMPERFECT | M2 për=about romanin=novel | O3 të_cilin=RELATIVE | V3 e=OBJECT kishin=PAST_PERFECT refuzuar=reject | T3 tashmë=already | S3@new-subject-last nëntë=nine botues=publisher .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: V e=OBJECT la=leave-behind+he+AORIST | O dorëshkrimin=manuscript | P mbi=on stol=bench , | L2 pa=without>not | V2@infinitive-first e=OBJECT ditur=know | L3 se=that-clause | V3 do=FUTURE t'i=SUBJUNCTIVE+DATIVE kthehej=return+it | T3 brenda=within javës=week .
      clauses: 3=O2
    story.4:
      say: S shoferi=driver i=of autobusit=bus | O e=it | V gjeti=find+AORIST , | O2 e=it | V2@verb-after-clitics lexoi=read+AORIST | T2 brenda_natës=overnight | L3 dhe=and | V3 ia=DATIVE+it dha=give+AORIST>hand-verb | R3 së_bijës=daughter:e_bija+his , | X3@aside-after-phrase një=INDEFINITE redaktoreje=editor+FEMININE .
      clauses: 2=main 3=main
    story.5:
      say: S dorëshkrimi=manuscript>it | V u=REFLEXIVE kthye=return+AORIST | M me=with një=INDEFINITE kontratë=contract dhe=and një=INDEFINITE pusullë=note nga=from shoferi=driver , | S2 që=RELATIVE | V2 kërkonte=demand+IMPERFECT | O2 vazhdimin=sequel .
      clauses: 2=in-M
  questions:
    - Ku e la Leo dorëshkrimin? | Mbi një stol. | Në autobus. | Në bibliotekë.
    - Kush ishte redaktorja? | E bija e shoferit. | Gruaja e shoferit. | Një mike e Mias.

layers:
  title: Shtresat
  patterns:
    nested-clauses:
      name: Një mendim brenda një tjetri
      shape: S V se S që V … V C
      notes: nested-clauses that-clause-with(se) relative-with(që)
    the-aside:
      name: Të ndërkallësh një vërejtje
      shape:
        - S , duhet thënë , V …
        - S , siç V , V …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V dyshoj=suspect+i | L2 se=that-clause | S2 burri=man | S3 që=RELATIVE@nested-clauses | R3 na=we+DATIVE | V3 shiti=sell+AORIST | O3 këtë=this orë=clock antike=antique | V2 [ e=OBJECT ] ka=PERFECT sajuar=fabricate | O2 gjithë=whole historinë=story:histori e=of origjinës=origin së_saj=her>its .
      clauses: 2=O 3=in-S2
      also: dyshoj se burri që na e shiti këtë orë antike ka sajuar gjithë historinë e origjinës së saj.
      not: që na shiti > na shiti @word-needed(që) / kush na shiti @word-for-this-sense(që,kush) / na që shiti @relative-word-first
    nested-clauses.2:
      say: S kuratorja=curator+FEMININE | V pranoi=admit+AORIST | L2 se=that-clause | S2 vazoja=vase | O3 që=RELATIVE@nested-clauses | V3@verb-before-subject-after(që) kishte=PAST_PERFECT blerë=buy | S3 muzeu=museum | V2 ishte=be+IMPERFECT | C2 [ një=INDEFINITE ] kopje=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 O3 S3 V3 V2 C2
        - S V L2 V2 C2 S2 O3 (V3 S3)
      not: që kishte blerë > kishte blerë @word-needed(që) / çfarë kishte blerë @word-for-this-sense(që,çfarë) / që kishin blerë @verb-agrees
    nested-clauses.3:
      say: X [ a=QUESTION ] | V [ e=it ] di=know+you | L2 nëse=whether | S2 shoferët=driver , | S3@relative-after-noun kamionët=truck e=of të_cilëve=whose-link@nested-clauses | V3 u=REFLEXIVE përplasën=collide+AORIST | T3 dje=yesterday , | V2 janë=be | T2 ende=still | P2 në=in spital=hospital ?
      clauses: 2=O 3=in-S2
      also:
        - X V L2 S2 , S3 (T3 V3) , (T2 V2 P2 / V2 T2 P2 / V2 P2 T2) / X V L2 V2 T2 P2 S2 , S3 V3 T3
        - X V L2 (V2 T2) P2 S2 , S3 (V3 T3) / S2 , S3 (V3 T3) , X V L2 (V2 T2) P2
      not: të_cilëve > të_cilët / të_cilit / së_cilës @relative-word-form
    nested-clauses.4:
      say: V gëzohem=glad:gëzohem+i | L2 që=that-clause:që | S2 kapitulli=chapter | O3 të_cilin=RELATIVE@nested-clauses | S3 redaktorja=editor+FEMININE [ ime=my ] | V3 e=OBJECT konsideronte=consider-regard+IMPERFECT | C3 të=LINKER tepërt=superfluous | V2 u=REFLEXIVE bë=become+AORIST | C2 i=LINKER preferuari=favorite i=of lexuesve=reader .
      clauses: 2=O 3=in-S2
      also:
        - V L2 S2 O3 V3 C3 S3 V2 C2
        - V L2 S2 O3 V3 S3 C3 V2 C2
    nested-clauses.5:
      say: S mjekët=doctor | V paralajmërojnë=warn | L2 se=that-clause | S2 njerëzit=people | S3 që=RELATIVE@nested-clauses | V3 flenë=sleep | M3 tepër=too pak=little-amount | V2 janë=be | C2 më=more:më të=LINKER prirur=prone | M2 ndaj=to:ndaj infeksioneve=infection .
      clauses: 2=O 3=in-S2
      also: S V L2 (C2-M2 V2) S2 S3 V3 M3
    the-aside.1:
      say: S vendimi=decision , | X@aside-after-phrase duhet=must thënë=say@fixed-expression(duhet_thënë) , | V u=PASSIVE mor=take+AORIST>make | M tepër=too shpejt=quickly dhe=and pa=without asnjë=none>any konsultim=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - vendimi, duhet thënë, u mor pa asnjë konsultim dhe tepër shpejt.
      not: duhet thënë > duhet thotë / duhet të thënë / duhen thënë @fixed-expression(duhet_thënë)
    the-aside.2:
      say: S vëllai=older-brother:vëlla im=my i=LINKER madh=big>older-brother , | S2 i_cili=RELATIVE , | X2@aside-after-phrase meqë_ra_fjala=incidentally@extra-information , | V2 [ i=OBJECT ] urren=hate>abhor | O2 fjalimet=speech e=LINKER gjata=long , | V foli=speak+AORIST | T@duration-after-verb [ për=for ] pothuajse=almost dy=two orë=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2 O2 , X2 , V T / X2 , S , S2 V2 O2 , V T
        - S , S2 V2 , X2 , O2 , V T / S , X2 , S2 V2 O2 , V T
      not: i_cili > të_cilin / e_cila / të_cilit @relative-word-form
    the-aside.3:
      say: S rruga=road e=of malit=mountain , | L2@extra-information siç=as:siç@extra-information | X2 ndoshta=perhaps>probably | V2 [ e=it ] mbani_mend=remember+you:ju , | V njihet=know-person+PASSIVE>notoriously | C si=as e=LINKER pabesë=treacherous | T në=in dimër=winter .
      also:
        - (S , L2 (X2 V2) , / L2 (X2 V2) , S) (T V-C) / S V C T , L2 (X2 V2) / L2 X2 V2 , T S V C / T , S , L2 X2 V2 , V C
        - S , L2 (X2 V2) , V T C
        - L2 (X2 V2) , (T S V C / S V T C) / T , L2 (X2 V2) , S V C
    the-aside.4:
      say: S ngjashmëria=resemblance e_saj=her me=with>to të_ëmën=mother:e_ëma+her , | X@aside-after-phrase [ dhe=and ] nuk=not [ po=PROGRESSIVE ] e_teproj=exaggerate+i@extra-information , | V është=be | C vërtet=really e=LINKER pabesueshme=uncanny .
      also:
        - S V C , X / S V , X , C
        - X , S V C
    the-aside.5:
      say: S metoda=method jonë=our , | L2@extra-information nëse=if@extra-information | V2 mund=can | V2b të=SUBJUNCTIVE quhet=call-name+PASSIVE | C2 metodë=method , | T në_fillim=at-first | V ishte=be+IMPERFECT | C mjaft=rather e=LINKER çrregullt=haphazard .
      also:
        - S , L2 V2 V2b C2 , V (C T) / T S , L2 V2 V2b C2 , V C / (T S V C / S T V C / S V C T) , L2 V2 V2b C2
        - L2 V2 V2b C2 , (T S V C / S T V C / S V T C / S V C T)
      not: të quhet > të quajë @form-needed(PASSIVE) / të quhen @verb-agrees / të quajtur @verb-form-after(të,SUBJUNCTIVE)
    story.1:
      say: S Leo=leo | V druhej=fear-verb+IMPERFECT | L2 se=that-clause | S2 miqtë=friend | S3 që=RELATIVE | V3 kishin=PAST_PERFECT frymëzuar=inspire | O3 personazhet=character-story e_tij=his | V2 do=FUTURE të=SUBJUNCTIVE zemëroheshin=resent | M2 për=for portretet=portrait e_tyre=their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romani=novel , | X@aside-after-phrase duhet=must pranuar=admit , | V i=OBJECT përshkruante=describe+IMPERFECT | M me_hollësi=in-detail | O të_gjitha=all huqet=idiosyncrasy e_tyre=their .
    story.3:
      say: X@comment-first për=for>to tmerrin=consternation:tmerr e_tij=his , | S zonja_Novak=ms-novak , | Xb@aside-after-phrase modeli=model-original i=of mbretëreshës=queen së_tij=his mendjemadhe=haughty , | V kërkoi=ask-request+AORIST | Vb ta=SUBJUNCTIVE+he takonte=meet>see .
    story.4:
      say: V mendoj=think+i | L2 se=that-clause | S2 mbretëresha=queen , | O3 të_cilën=RELATIVE | S3 të_gjithë=everyone | V3 e=OBJECT quajnë=call-name | C3 të=LINKER vështirë=difficult , | V2 është=be | C2 personazhi=character-story juaj=your:juaj i=LINKER vetëm=sole i=LINKER arsyeshëm=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T pastaj=then , | M pa=without asnjë=none fjalë=word qortimi=reproach , | S ajo=she | R i=he+DATIVE | V dorëzoi=hand-verb+AORIST | O një=INDEFINITE listë=list me=with>of dyzet=forty gabime=mistake drejtshkrimi=spelling .
  questions:
    - Ç'mendim kishte zonja Novak për mbretëreshën? | Ishte e arsyeshme. | Ishte mizore. | Ishte e mërzitshme.
    - Çfarë i dha ajo Leos? | Një listë gabimesh. | Një letër nga avokati i saj. | Një libër për ta nënshkruar.

near-misses:
  title: Për një fije
  patterns:
    deciding-factor:
      name: Të tregosh çfarë ishte vendimtare
      shape:
        - po të mos ishte S , S do të V
        - pa M , S do të kishte V
      notes: were-it-not-with(po_të_mos_ishte) negation-with(mos) unreal-result-with(do_të)
    on-the-verge:
      name: Kur diçka është gati të ndodhë
      shape:
        - S është në prag të …
        - S është gati të V
      notes: on-the-verge-with(në_prag_të) on-the-verge-with(gati_të) preposition-takes-case(në_prag_të,GENITIVE)
      forms: zhdukja → në prag të zhdukjes
  sentences:
    deciding-factor.1:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE mos=not:mos@were-it-not-with(po_të_mos_ishte) ishte=be | S2 subvencioni=subsidy vjetor=annual , | S teatri=theater | V do=CONDITIONAL të=SUBJUNCTIVE ishte=AUXILIARY mbyllur=close | T prej_kohësh=long-ago .
      also:
        - L2 V2 S2 , (S T V / T V S) / S (V T) , L2 V2 S2
        - S , L2 V2 S2 , V T / L2 V2 S2 , T S V
        - L2 V2 S2 , V (T S)
      not: mos > nuk / jo / pa @negation-with(mos)
    deciding-factor.2:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE mos=not:mos@were-it-not-with(po_të_mos_kishte_qenë) kishte=PAST_PERFECT qenë=be | S2 këshilla=counsel juaj=your:juaj e=LINKER mençur=wise , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT kisha=AUXILIARY+i nënshkruar=sign | O atë=that kontratë=contract .
      also: L2 V2 S2 , O V / (V O) , L2 V2 S2
      not: kishte qenë > ishte qenë @auxiliary-choice(jam,kam) / ka qenë @unreal-past-with(po_të_mos_kishte_qenë) / kishin qenë @verb-agrees
    deciding-factor.3:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE mos=not:mos@were-it-not-with(po_të_mos_ishte) ishte=be | S2 angaria=drudgery e=LINKER përditshme=daily e=of larjes=wash+VERBAL_NOUN së=of enëve=dishes , | S puna=job ime=my | V do=CONDITIONAL të=SUBJUNCTIVE ishte=be | C e=LINKER përsosur=perfect .
      also: S V C , L2 V2 S2 / S , L2 V2 S2 , V C
    deciding-factor.4:
      say: M pa=without@were-it-not-with(pa) shkathtësinë=agility mbresëlënëse=remarkable të=of portieres=goalkeeper+FEMININE sonë=our , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT kishim=AUXILIARY+we humbur=lose-game | O finalen=final-match .
      also: M , O V / (V O) M
      not: kishim humbur > kemi humbur @unreal-result-with(do_të_kishim) / ishim humbur @auxiliary-choice(humb,kam) / kishim humbëm @verb-form-after(kishim,PARTICIPLE)
    deciding-factor.5:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE mos=not:mos@were-it-not-with(po_të_mos_ishte) ishte=be | S2 ndrojtja=timidity e_tij=his , | S të_gjithë=everyone | V do=CONDITIONAL të=SUBJUNCTIVE dinin=know | O për=about prirjen=aptitude e_tij=his për=for muzikë=music .
      also:
        - S V O , L2 V2 S2 / L2 V2 S2 , V S O
        - po të mos ishte ndrojtja e tij, të gjithë do të dinin prirjen e tij për muzikë.
        - S , L2 V2 S2 , V O
    on-the-verge.1:
      say: S kompania=company | V ishte=be+IMPERFECT | C në=in>on prag=verge@on-the-verge-with(në_prag_të) të=of falimentimit=collapse-noun | L2 kur=when-link | S2 një=INDEFINITE bamirëse=philanthropist+FEMININE | R2@pronoun-before-verb [ i=DATIVE>its ] | V2 pagoi=pay+AORIST | O2 borxhet=debt .
      also:
        - L2 S2 R2 V2 O2 , S V C / S V C L2 R2 V2 O2 S2 / L2 S V C , S2 R2 V2 O2
        - L2 R2 V2 O2 S2 , S V C
      not: të falimentimit > të falimentimi / të falimentimin @preposition-takes-case(në_prag_të,GENITIVE) / falimentimit @word-needed(të)
    on-the-verge.2:
      say: S këta=this lumenj=river | T dikur=formerly | V gëlonin=teem+IMPERFECT | M nga=from>with peshq=fish+PLURAL | S2 që=RELATIVE | T2 tani=now | V2 janë=be | C2 në=in>on prag=verge@on-the-verge-with(në_prag_të) të=of zhdukjes=extinction .
      clauses: 2=in-M
      also:
        - (T S V / S T V / S V T) M S2 (T2 V2) C2
        - (T S V / S T V / S V T) M S2 V2 C2 T2
      not: zhdukjes > zhdukja / zhdukjen / zhduken @preposition-takes-case(në_prag_të,GENITIVE)
    on-the-verge.3:
      say: V isha=be+i+IMPERFECT gati=ready>verge@on-the-verge-with(gati_të) | Vb ta=SUBJUNCTIVE+OBJECT qortoja=rebuke | O asistentin=assistant [ tim=my ] | L2 kur=when-link | V2 vura_re=notice+i+AORIST | O2 gabimin=mistake tim=my .
      also: L2 V2 O2 , V Vb O / L2 V Vb O , V2 O2
      not: ta qortoja > ta qortova / ta qortuar @verb-form-after(të,SUBJUNCTIVE) / qortoja @word-needed(të)
    on-the-verge.4:
      say: T pas=after vitesh=year hamendjesh=conjecture , | S shkencëtarët=scientist | V janë=be | C në=in>on prag=verge@on-the-verge-with(në_prag_të) të=of zbardhjes=unravel+VERBAL_NOUN së=of misterit=mystery .
      also:
        - S , T , V C / S V C T
        - T , V C S
    on-the-verge.5:
      say: S [ ajo=she ] | V ishte=be+IMPERFECT | C aq=so-degree e=LINKER ngazëllyer=elated | M nga=by lajmi=news , | L2 sa=that-clause:sa | V2 ishte=be+she gati=ready>verge@on-the-verge-with(gati_të) | V2b të=SUBJUNCTIVE qante=cry>tear .
      also:
        - (M S V C / C V S M) , L2 V2 V2b
        - S M V C , L2 V2 V2b
    story.1:
      say: S Tomi=tom | V ishte=be+IMPERFECT gati=ready>verge | Vb të=SUBJUNCTIVE binte=fall>fall-asleep në=in gjumë=sleep-noun>fall-asleep | L2 kur=when-link | S2 qeni=dog i_tij=his | V2 nisi=begin+AORIST | V2b të=SUBJUNCTIVE lehte=bark | M2 si_i_tërbuar=hysterically .
    story.2:
      say: L2 meqë=because:meqë | V2 nuk=not>unable e=OBJECT qetësonte=calm-verb+IMPERFECT dot=can:dot>unable | O2 kafshën=animal , | S ai=he | O e=it | V ndoqi=follow+AORIST | M pa_dëshirë=reluctantly | P deri=until:deri në=to restorant=restaurant .
    story.3:
      say: P në=in kuzhinë=kitchen , | S një=INDEFINITE peshqir=towel i=LINKER përcëlluar=singe mbi=on sobën=stove e=LINKER nxehtë=hot | V ishte=be+IMPERFECT gati=ready>about-to | Vb të=SUBJUNCTIVE merrte_flakë=catch-fire .
    story.4:
      say: L2 po=if:po | V2 të=SUBJUNCTIVE mos=not:mos kishte=PAST_PERFECT qenë=be | S2 qeni=dog i_tij=his heroik=heroic , | S Tomi=tom | V do=CONDITIONAL të=SUBJUNCTIVE kishte=AUXILIARY humbur=lose | O gjithçka=everything .
    story.5:
      say: L mirëpo=however | S heroi=hero-brave | V e=OBJECT kishte=PAST_PERFECT shpërfillur=ignore | O sobën=stove | L2 dhe=and | V2 po=PROGRESSIVE vështronte=gaze+IMPERFECT | M2 me_mall=wistfully | O2 frigoriferin=refrigerator .
      clauses: 2=main
  questions:
    - Çfarë ishte gati të merrte flakë? | Një peshqir. | Një perde. | Një meny.
    - Çfarë i interesonte në të vërtetë qenit? | Frigoriferi. | Tymi. | Një mace jashtë.

economy:
  title: Kursimi i fjalëve
  patterns:
    leaving-out-repeats:
      name: Të mos e thuash atë që përsëritet
      shape: S V O , kurse S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: T'u referohesh gjërave sipas radhës
      shape:
        - … , i pari C dhe i dyti C
        - S dhe S V përkatësisht O dhe O
      notes: former-latter-with(i_pari,i_dyti) respectively-with(përkatësisht) adjective-agrees
      forms:
        - i pari, e para → të parin, të parën
        - i dyti, e dyta → të dytin, të dytën
  sentences:
    leaving-out-repeats.1:
      say: S disa=some [ njerëz=people ] | V e=OBJECT gjejnë=find | O lumturinë=happiness | P te=at>in spontaniteti=spontaneity , | L2 [ kurse=whereas>and ] | S2 të_tjerë=other@repeat-left-out | P2 te=at>in një=INDEFINITE rutinë=routine e=LINKER planifikuar=plan-verb:planifikoj me_kujdes=carefully .
      clauses: 2=main
      also:
        - (S O) V P , L2 S2 P2
        - disa njerëz gjejnë lumturinë te spontaniteti, kurse të tjerë te një rutinë e planifikuar me kujdes.
      notes: repeat-left-out
    leaving-out-repeats.2:
      say: S motra=younger-sister:motër ime=my e=LINKER vogël=small>younger-sister | V ka=have | O dhunti=knack | M për=for shkencë=science , | L2 [ kurse=whereas>and ] | S2 unë=i@repeat-left-out | M2@repeat-left-out për=for gatim=cooking .
      clauses: 2=main
      also: motra ime më e vogël ka dhunti për shkencë, kurse unë për gatim.
      not: unë për > mua për / më për @subject-case(NOMINATIVE) / unë ka për @verb-agrees
    leaving-out-repeats.3:
      say: S kritiku=critic i=LINKER parë=first | V e=OBJECT quajti=call-name+AORIST | O romanin=novel | C lirik=lyrical , | S2 i=LINKER dyti=second@repeat-left-out | C2 sentimental=sentimental | L3 [ dhe=and ] | S3 i=LINKER treti=third | C3 të=LINKER mërzitshëm=tedious .
      clauses: 2=main 3=main
      also:
        - (O S V C / S O V C / S V C O) , S2 C2 L3 S3 C3
        - kritiku i parë quajti romanin lirik, i dyti sentimental dhe i treti të mërzitshëm.
      not: i dyti > i dytë @form-needed(DEFINITE) / të dytin @subject-case(NOMINATIVE) / dyti @word-needed(i)
    leaving-out-repeats.4:
      say: V caktuam=allot+we+AORIST | O dy=two orë=hour | M për=for>to prezantimin=presentation | L2 dhe=and | O2@repeat-left-out vetëm=only dhjetë=ten minuta=minute@repeat-left-out | M2@parallel-halves për=for>to pyetjet=question .
      clauses: 2=main
      also: (M V O / V M O / V O M) L2 (M2 O2)
    leaving-out-repeats.5:
      say: S [ ajo=she ] | V mund=can | Vb të=SUBJUNCTIVE ishte=PAST_PERFECT shtirur=feign | C [ si=as ] e=LINKER sëmurë=sick>illness | L2 për=for>so-that | V2@infinitive-first të=INFINITIVE shmangur=avoid | O2 mbledhjen=meeting , | L3 por=but | V3 zgjodhi=choose+she+AORIST | V3b të=SUBJUNCTIVE mos=not:mos e=it@stand-in-word(e_bënte) bënte=do .
      clauses: 3=main
      also: L2 V2 O2 , S V Vb C , L3 V3 V3b
      not: mos e bënte > nuk e bënte @negation-with(mos) / e mos bënte @word-before-word(mos,e) / mos e bëri @verb-form-after(të,SUBJUNCTIVE)
    former-and-latter.1:
      say: V kam=have+i | O një=INDEFINITE mace=cat dhe=and një=INDEFINITE qen=dog ; | S2 e_para=former-first+FEMININE@former-latter-with(e_para,i_dyti) | V2 [ është=be ] | C2 dembele=lazy , | L3 [ kurse=whereas>and ] | S3 i_dyti=latter | C3 energjik=energetic .
      clauses: 2=main 3=main
      not: e_para > i_pari @noun-gender(mace,FEMININE) / e_parë @form-needed(DEFINITE) / së_parës @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: S ndërtesa=building kryesore=main dhe=and aneksi=annex | V kanë=have | X përkatësisht=respectively@respectively-with(përkatësisht) | O njëzet=twenty dhe=and dymbëdhjetë=twelve dhoma=room .
      also: S X V O / S V O , X
      not: përkatësisht > përkatës / përkatëse / përkatësi @respectively-with(përkatësisht)
    former-and-latter.3:
      say: L2 nëse=if | V2 duhet=must | V2b të=SUBJUNCTIVE zgjedh=choose+i | O2 midis=between lajkave=flattery dhe=and kritikës=criticism së=LINKER sinqertë=candid , | V preferoj=prefer+i | O të_dytën=latter@former-latter-with(e_para,e_dyta) .
      also: V O , L2 V2 V2b O2
      not: të_dytën > të_dytin @noun-gender(kritikë,FEMININE) / e_dyta / së_dytës @object-case(ACCUSATIVE)
    former-and-latter.4:
      say: S djali=son dhe=and vajza=daughter e_tyre=their | V [ po=PROGRESSIVE ] studiojnë=study | X përkatësisht=respectively@respectively-with(përkatësisht) | O zoologji=zoology dhe=and antropologji=anthropology .
      also: S X V O / S V O , X
    former-and-latter.5:
      say: V morëm_në_shqyrtim=consider+we+AORIST | O si=as>both drurin=wood , [ ashtu=thus ] edhe=also>and çelikun=steel , | L2 por=but | S2 vetëm=only ky=this>latter@stand-in-word(ky_i_fundit) i=LINKER fundit=last>latter | V2 ishte=be+IMPERFECT | M2@detail-before-description mjaftueshëm=sufficiently | C2 i=LINKER qëndrueshëm=durable .
      clauses: 2=main
      also: V O , L2 S2 V2 C2 M2
    story.1:
      say: S Tomi=tom dhe=and Omari=omar | V morën_pjesë=take-part+AORIST | P në=in konkursin=contest e=of supës=soup , | S2 i_pari=former-first | M2@manner-after-subject plot=full vetëbesim=confidence>confidently | L3 dhe=and | S3 i_dyti=latter | M3@manner-after-subject gabimisht=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tomi=tom | V solli=bring+AORIST | O një=INDEFINITE koleksion=collection mbresëlënës=formidable erëzash=spice të=LINKER rralla=rare , | L2 kurse=whereas>and | S2 Omari=omar | O2 një=one qepë=onion të=LINKER vetme=sole .
      clauses: 2=main
    story.3:
      say: X@comment-first për=for>to habinë=amazement e=of të_gjithëve=everyone , | S kuzhinieri=cook-noun dhe=and mësuesi=teacher | V u=REFLEXIVE renditën=finish-rank+AORIST | Xb përkatësisht=respectively | C i=LINKER dyti=second dhe=and i=LINKER pari=first .
    story.4:
      say: S Omari=omar | V zbuloi=discover+AORIST | M i=LINKER tmerruar=aghast | L2 se=that-clause | V2 i=DATIVE kishte=PAST_PERFECT+he çuar=take-somewhere>carry | R2 jurisë=judge-contest:juri | O2 tenxheren=pot rezervë=spare të=of Tomit=tom .
      clauses: 2=O
    story.5:
      say: S Tomi=tom | V u=REFLEXIVE tregua=show+AORIST>be | C zemërgjerë=magnanimous | M për=about humbjen=loss>lose-game ndaj=to:ndaj vetes=self , | L2 prandaj=so | S2 ai=he | V2 mbajti=keep+AORIST | O2 medaljen=medal , | L3 kurse=whereas>and | S3 Omari=omar | O3 lulet=flower .
      clauses: 2=main 3=main
  questions:
    - Pse fitoi Omari? | Shërbeu gabimisht supën e Tomit. | Përdori erëza të rralla. | Jurisë i pëlqenin shumë qepët.
    - Çfarë mbajti Omari? | Lulet. | Medaljen. | Tenxheren.

the-last-word:
  title: Fjala e fundit
  patterns:
    conceding-then-returning:
      name: Të pranosh diçka, pastaj t'i kthehesh mendimit tënd
      shape:
        - është e vërtetë se S V , por S V
        - S vërtet V C , por V …
      notes: concede-return-with(është_e_vërtetë_se,por) contrast-with(megjithatë)
    all-the-more:
      name: Një arsye që e bën diçka edhe më të fortë
      shape:
        - S V edhe më C , sepse S V
        - S V O edhe më shumë , sepse S V
      notes: all-the-more-with(edhe_më) reason-with(sepse)
  sentences:
    conceding-then-returning.1:
      say: S metoda=method | X vërtet=admittedly@concede-return-with(vërtet,por) | V është=be | C [ e=LINKER ] vjetruar=outmoded , | L2 por=but | T2 ende=still | V2 funksionon=work-function:funksionoj+it | M2 më=COMPARATIVE mirë=well se=than çdo=every>any tjetër=other .
      clauses: 2=main
      also:
        - (X S V / S X V / S V X) C , L2 (T2 V2) M2
        - (X V C S / V X C S) , L2 (T2 V2) M2
      not: por > sepse / ose / sesa @concede-return-with(vërtet,por)
    conceding-then-returning.2:
      say: V është=be | C e=LINKER vërtetë=true@concede-return-with(është_e_vërtetë_se,megjithatë) | L2 se=that-clause | S2 shumë=many detyra=task | V2 mund=can | V2b të=SUBJUNCTIVE automatizohen=automate+PASSIVE , | L3 megjithatë=nevertheless>but | S3 gjykimi=judgment njerëzor=human | V3 mbetet=remain | C3 parësor=paramount .
      clauses: 2=S 3=main
      also: V C L2 (S2 V2-V2b) , (L3 S3 V3 / S3 L3 V3 / S3 V3 L3) C3
      not: megjithatë > prandaj / përndryshe / sesa @concede-return-with(është_e_vërtetë_se,megjithatë)
    conceding-then-returning.3:
      say: S [ ai=he ] | V mund=may@concede-return-with(mund_të_jetë,por) | Vb të=SUBJUNCTIVE jetë=be | C vetmitar=recluse , | L2 por=but | V2 nuk=not ka=PERFECT refuzuar=refuse | T2 kurrë=never | V2b të=SUBJUNCTIVE ndihmojë=help | O2 një=INDEFINITE fqinj=neighbor .
      clauses: 2=main
      also:
        - S V Vb C , L2 T2 V2 V2b O2 / V Vb C , L2 S (T2 V2) V2b O2
        - S V Vb C , L2 V2 V2b (T2 O2)
      not: të jetë > të është / të qenë @verb-form-after(të,SUBJUNCTIVE) / të jenë @verb-agrees
    conceding-then-returning.4:
      say: V [ e=it ] pranoj=concede+i@concede-return-with(e_pranoj_se,por) | L2 se=that-clause | V2 ishe=be+you+IMPERFECT | C2 [ i=LINKER ] lodhur=tired , | L3 por=but | S3 kjo=this>that | V3 nuk=not [ i=OBJECT ] justifikon=excuse-verb | O3 vërejtjet=remark e_tua=your përçmuese=disparaging .
      clauses: 2=O 3=main
    conceding-then-returning.5:
      say: X sigurisht=of-course@concede-return-with(sigurisht,por) [ që=that-clause:që ] | V kishim=have+we+IMPERFECT | O mëdyshjet=qualm tona=our , | L2 por=but | V2 mbetet=remain | S2 fakti=fact | L3 se=that-clause | S3 plani=plan | V3 pati_sukses=succeed+AORIST .
      clauses: 2=main 3=in-S2
      also:
        - X V O , L2 S2 V2 L3 S3 V3
        - kishim sigurisht mëdyshjet tona, por mbetet fakti se plani pati sukses.
        - X V O , L2 (V2 S2) L3 V3 S3
    all-the-more.1:
      say: S suksesi=success i_saj=her | V është=be | C edhe_më=all-the-more@all-the-more-with(edhe_më) mbresëlënës=remarkable , | L2 sepse=because | V2 nuk=not kishte=have+she+IMPERFECT | O2 askënd=nobody | M2 për=for ta=INFINITIVE+OBJECT marrë_shembull=emulate .
      also:
        - L2 V2 O2 M2 , S V C
        - S , L2 V2 O2 M2 , V C
      not: edhe_më > sa_më / më_edhe / aq_sa @all-the-more-with(edhe_më)
    all-the-more.2:
      say: S heshtja=silence | V ishte=be+IMPERFECT | C edhe_më=all-the-more@all-the-more-with(edhe_më) shqetësuese=unnerving , | L2 sepse=because | S2 shtëpia=house | V2 ishte=be+IMPERFECT | C2 plot=full [ me=with>of ] fëmijë=child .
      also:
        - L2 S2 V2 C2 , S V C
        - V C S , L2 S2 V2 C2
      not: sepse > për_shkak_të @word-for-this-sense(sepse,për_shkak_të) / sesa / përndryshe @reason-with(sepse)
    all-the-more.3:
      say: V e=OBJECT çmoj=value-verb+i | M edhe_më=all-the-more@all-the-more-with(edhe_më) shumë=much | O vizitën=visit-noun tuaj=your:juaj , | L2 sepse=because | V2 jeni=be+you:ju | C2 kaq=so-degree:kaq e=LINKER zënë=busy .
      also:
        - (V O) M , L2 V2 C2 / L2 V2 C2 , (V M O / V O M / O V M)
        - çmoj edhe më shumë vizitën tuaj, sepse jeni kaq e zënë.
        - çmoj vizitën tuaj edhe më shumë, sepse jeni kaq e zënë.
      not: edhe_më shumë > shumë edhe_më @word-before-word(më,shumë) / edhe_më @word-needed(shumë) / më_edhe shumë @all-the-more-with(edhe_më)
    all-the-more.4:
      say: S gabimi=mistake | V është=be | C edhe_më=all-the-more@all-the-more-with(edhe_më) ironik=ironic , | L2 sepse=because | V2 shfaqet=appear+it | P2 në=in një=INDEFINITE libër=book për=about saktësinë=accuracy .
      also: L2 V2 P2 , S V C / S , L2 V2 P2 , V C
    all-the-more.5:
      say: S kjo=this bibliotekë=library | E@pronoun-before-verb na=we+DATIVE | V duhet=need | M edhe_më=all-the-more@all-the-more-with(edhe_më) shumë=much , | L2 sepse=because | V2 nuk=not>none ka=exist | O2@existing-thing-after-verb [ asnjë=none ] tjetër=other | P2 në=in afërsi=vicinity .
      also:
        - (S E V M / E V M S / E V S M) , L2 (P2 V2-O2) / L2 (P2 V2-O2) , S E V M
        - L2 (P2 V2-O2) , E V (M S) / (S E V M / E V M S / E V S M) , L2 V2 P2 O2
    story.1:
      say: T dhjetë=ten vjet=year pas=after mbërritjes=arrive+VERBAL_NOUN në=in qytet=town , | S Mia=mia | V ftoi=invite+AORIST | M për=for>to darkë=dinner | O të_gjithë=all miqtë=friend e_saj=her .
    story.2:
      say: X vërtet=admittedly | O ju=you-plural | V@verb-after-clitics kam=PERFECT+i bërë=make | T shpesh=often | V2 të=SUBJUNCTIVE prisni=wait , | L3 por=but | T3 sonte=tonight | V3 mbërrita=arrive+i+AORIST | C3 e=LINKER para=first .
      clauses: 2=C 3=main
    story.3:
      say: S miqësia=friendship juaj=your:juaj | V është=be | C edhe_më=all-the-more e=LINKER çmuar=precious , | L2 sepse=because | V2 erdha=come+i+AORIST | P2 këtu=here | C2 si=as e_huaj=stranger .
    story.4:
      say: M me=with>by një=INDEFINITE marrëveshje=agreement të=LINKER heshtur=tacit , | S askush=nobody | V nuk=not e=it përmendi=mention+AORIST | L2 se=that-clause | S2 Leo=leo | V2 ia=DATIVE+OBJECT>her kishte=PAST_PERFECT çuar=take-somewhere>set-clock | O2 orën=watch-noun e=of dorës=hand | M2 një=one orë=hour përpara=ahead .
      clauses: 2=O
    story.5:
      say: V mund=may | Vb të=SUBJUNCTIVE mos=not:mos jeni=be+you:ju | T gjithmonë=always | C e=LINKER përpiktë=punctual , | X e=LINKER dashur=dear Mia=mia , | L2 por=but | T2 gjithmonë=always | V2 ia=worth+PART ka=PERFECT vlejtur=worth | V2b t'ju=SUBJUNCTIVE+you:ju presim=wait+we>wait-noun .
      clauses: 2=main
  questions:
    - Çfarë po festonte Mia? | Dhjetë vjet në qytet. | Ditëlindjen. | Studion e re.
    - Pse mbërriti e para? | Leo ia kishte çuar orën përpara. | Kishte marrë taksi. | Të tjerët kishin humbur rrugën.
