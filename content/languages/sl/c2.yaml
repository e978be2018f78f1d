understatement:
  title: Zadržano izražanje
  patterns:
    double-negative:
      name: Ko pritrdimo z zanikanjem nasprotnega
      shape:
        - S ni ne+C
        - S ni brez C
      notes: double-negative negative-verb(ni)
      forms:
        - mogoč → nemogoč → ni nemogoč
        - ima odlike → ni brez odlik
    dry-irony:
      name: Suha ironija
      shape:
        - S ni ravno C
        - S je vse prej kot C
      notes: understatement-with(ni_ravno) understatement-with(vse_prej_kot)
  sentences:
    double-negative.1:
      say: V ni=be+not | C nenavadno=unusual@double-negative , | L2 da=that-clause | S2 cene=price | T2 v=in tem=this času=time leta=year | V2 nihajo=fluctuate .
      clauses: 2=S
      also:
        - V C , L2 (S2 V2 T2 / T2 S2 V2) / T2 V C , L2 S2 V2 / L2 S2 (T2 V2) , V C
        - C V , L2 (S2 T2 V2 / S2 V2 T2 / T2 S2 V2) / V C , L2 T2 V2 S2
      not: ni nenavadno > ne nenavadno @negative-verb(ni) / ne je nenavadno @negative-in-verb / ni nenavaden @form-needed(NEUTER)
    double-negative.2:
      say: S vaš=your:vaš predlog=proposal | V ni=be+not | C brez=without@double-negative odlik=merit , | L2 vendar=but:vendar | V2 potrebuje=need+it | O2 realnejši=realistic+COMPARATIVE proračun=budget .
      clauses: 2=main
      also: S V C , L2 O2 V2
      not: ni brez odlik > ne brez odlik @negative-verb(ni) / ni brez odlikami / ni brez odlika @preposition-takes-case(brez,GENITIVE)
    double-negative.3:
      say: S sprava=reconciliation med=between družinama=family+DUAL+two | V ni=be+not | C nemogoča=impossible@double-negative , | T@focus-last niti=even:niti zdaj=now .
      also:
        - (S T) V C / S V T C
        - T V S C / S V C T
      not: ni nemogoča > ne je nemogoča @negative-in-verb / ni nemogoč / ni nemogoče @adjective-agrees
    double-negative.4:
      say: V ne=not morem=can+i | Vb reči=say , | L2 da=that-clause | V2 ne=not@double-negative čutim=feel+i | O2 [ nobene=none ] nostalgije=nostalgia po=for:po študentskih=student:študentski letih=year .
      clauses: 2=O
      also:
        - V Vb , L2 O2 V2 / L2 V2 O2 , V Vb
        - Vb V , L2 V2 O2
        - ne morem reči, da po študentskih letih ne čutim nobene nostalgije.
    double-negative.5:
      say: S tveganja=risk tako=such napornega=arduous potovanja=journey | E nama=we:midva+DATIVE | V niso=be+not | C neznana=unaware:neznan@double-negative .
      also: V E C S
    dry-irony.1:
      say: S trije=three izgubljeni=lose dežniki=umbrella v=in enem=one tednu=week | V niso=be+not | X ravno=exactly:ravno>hardly-ironic@understatement-with(niso_ravno) | C dokaz=proof nezmotljivega=infallible spomina=memory .
      also:
        - trije dežniki, izgubljeni v enem tednu, niso ravno dokaz nezmotljivega spomina.
        - trije v enem tednu izgubljeni dežniki niso ravno dokaz nezmotljivega spomina.
      not: niso ravno > ne ravno @negative-verb(niso) / niso ravni @word-never-changes(ravno) / niso komaj @understatement-with(niso_ravno)
    dry-irony.2:
      say: S najin=our:najin hotel=hotel med=between letališčem=airport in=and avtocesto=highway | Vb je=PAST | V bil=be+PAST | C vse=everything>anything-but prej=earlier>anything-but@understatement-with(vse_prej_kot) kot=than>anything-but miren=tranquil .
      also: najin hotel med avtocesto in letališčem je bil vse prej kot miren.
      not: vse prej kot > vse ampak / vse pred kot / prej vse kot @fixed-expression(vse_prej_kot)
    dry-irony.3:
      say: M sodeč_po=judging-by tvojem=your sporočilu=message , | S jedrnatost=brevity | V ni=be+not | X ravno=exactly:ravno@understatement-with(ni_ravno) | C tvoja=your največja=great-degree+SUPERLATIVE vrlina=strong-point .
      also:
        - S , M , V X C / S V X C , M / M , S X V C
        - M , C V X S / S V , M , X C
    dry-irony.4:
      say: S dva=two korenčka=carrot+DUAL in=and mrzel=cold krompir=potato | V niso=be+not | X ravno=exactly:ravno>hardly-ironic@understatement-with(niso_ravno) | C razkošna=opulent večerja=dinner .
      also: mrzel krompir in dva korenčka niso ravno razkošna večerja.
    dry-irony.5:
      say: S njena=her razlaga=explanation , polna=full strokovnega=technical:strokoven žargona=jargon , | Vb je=PAST | V bila=be+PAST | R za=for začetnika=beginner | C vse=everything>anything-but prej=earlier>anything-but@understatement-with(vse_prej_kot) kot=than>anything-but koristna=helpful .
      also: S Vb (V C R / R V C) / R Vb (V S) C
      not: prej kot koristna > ampak koristna / prej od koristna @fixed-expression(vse_prej_kot) / prej kot koristen @adjective-agrees
    story.1:
      say: T po=after urah=hour mukotrpnega=painstaking dela=work-noun | Vb je=PAST | S Omar=omar | R Sari=sara | V postregel=serve | O popolnoma=completely črno=black rojstnodnevno=birthday:rojstnodneven torto=cake .
    story.2:
      say: V ni=be+not+it | X ravno=exactly:ravno>hardly-ironic | C mojstrovina=masterpiece , | L2 a=but:a | S2 sredina=middle | V2 ni=be+not | C2 povsem=entirely brez=without okusa=flavor .
      clauses: 2=main
    story.3:
      say: S ogorčeni=indignant Omar=omar | Vb je=PAST | V poskusil=try | Vc odrezati=cut:odrezati | O rezino=slice | L2 in=and | S2 nož=knife | X2 se=REFLEXIVE | V2b je=PAST | V2 zlomil=break-intransitive .
      clauses: 2=main
    story.4:
      say: T tedaj=then:tedaj | Vb je=PAST | V@verb-before-new-subject prišel=arrive:priti | S Tom=tom | M z=with brezhibno=impeccable torto=cake , | L2 ki=RELATIVE | O2 jo=it:ona | V2b je=PAST | S2 Sara=sara | V2 naročila=order | T2 teden=week prej=beforehand .
      clauses: 2=in-M
    story.5:
      say: T po=after desetih=ten letih=year zakona=marriage , | X@aside-after-phrase dragi=dear moj=my , | S ta=this polom=calamity | Vb ni=not+PAST | V bil=be+PAST | C povsem=wholly nepričakovan=unexpected .
  questions:
    - Kaj se je zgodilo, ko je Omar poskusil odrezati rezino? | Zlomil se je nož. | Krožnik je padel na tla. | Poškodoval si je prst.
    - Zakaj je Tom prinesel torto? | Naročila jo je Sara. | Omar ga je poklical na pomoč. | Ostala je v restavraciji.

speeches:
  title: Govori
  patterns:
    rhetorical-question:
      name: Vprašanje, ki ne potrebuje odgovora
      shape:
        - kdo še ni V+l O ?
        - kako bi lahko V+l O ?
        - mar res V , da S V ?
      notes: rhetorical-question question-word-first literary-form(mar)
    balanced-opposites:
      name: Ravnotežje dveh nasprotij
      shape:
        - S V C , S pa C
        - ne V , da bi V+l , temveč da bi V+l
      notes: parallel-halves particle-second(pa) repeat-left-out
  sentences:
    rhetorical-question.1:
      say: S kdo=who med=among nami=we | T [ še=yet ] nikoli=never | Vb ni=not+PAST | V podlegel=succumb | O skušnjavi=temptation , | L2 da=that-clause | V2b bi=CONDITIONAL | V2 odložil=postpone:odložiti | O2 težko=difficult nalogo=task ?
      clauses: 2=in-O
      also:
        - S (T Vb) V O , L2 V2b (V2 O2)
        - S Vb V T O , L2 V2b V2 O2
        - kdo med nami še ni podlegel skušnjavi, da bi odložil težko nalogo?
        - kdo med nami še ni nikoli podlegel skušnjavi, da bi odložil težko nalogo?
      not: ni podlegel skušnjavi > je podlegel skušnjavi @negative-concord(nikoli) / ni podlegel skušnjavo @verb-takes-case(podleči,DATIVE) / ni podlegli skušnjavi @word-agrees-with(podlegel,kdo)
      notes: rhetorical-question
    rhetorical-question.2:
      say: O kaj=what | X [ si=REFLEXIVE ] | Vb bodo=FUTURE | S zanamci=posterity | V mislili=think | Ob@object-after-verb o=about nas=we , | L2 če=if | V2 zapravimo=squander+we | O2 vse=everything , | O3 kar=RELATIVE | V3b smo=PAST+we | V3 podedovali=inherit ?
      clauses: 3=in-O2
      also: O X Vb (S V Ob) , L2 V2 O2 , O3 V3b V3 / L2 V2 O2 , O3 V3b V3 , O X Vb (S V Ob)
      not: kar > kaj @word-for-this-sense(kar,kaj) / ki / katero @fixed-pair(vse,kar)
      notes: rhetorical-question
    rhetorical-question.3:
      say: O kaj=what@rhetorical-question | V pomaga=help>use-benefit | S velik=great-degree talent=talent | M brez=without vztrajnosti=tenacity , | L2 da=so-that | O2 delo=work-noun | V2 dokončaš=finish+you>finish ?
      clauses: 2=in-M
      also:
        - O V S M , L2 V2 O2
        - O S V M , L2 (V2 O2)
    rhetorical-question.4:
      say: M kako=how@rhetorical-question | Vb bi=CONDITIONAL | X lahko=can:lahko | V dopuščala=condone+i | O tako=such brezčutno=callous ravnanje=behavior:ravnanje | L2 in=and | X2 se=REFLEXIVE>self | X2b vseeno=nevertheless | V2 imela=have>call-name | C2 za=as:za zdravnico=doctor:zdravnica ?
      clauses: 2=main
      also:
        - M Vb (X O) V L2 X2 X2b V2 C2
        - M Vb X V O L2 X2 V2 X2b C2
    rhetorical-question.5:
      say: X@question-particle-first(mar) [ mar=QUESTION@rhetorical-question ] | Xb res=really | V verjamete=believe+you-plural , | L2 da=that-clause | V2 je=be | S2 čista=clean voda=water | C2 le=only:le blago=commodity kot=like-similar vsako=every>any drugo=other ?
      clauses: 2=O
      not: mar res verjamete > res verjamete mar @question-particle-first(mar) / mar ali res verjamete @word-not-needed(ali) / mar res verjeti @verb-agrees
      also: ali res verjamete, da je čista voda le blago kot vsako drugo?
    balanced-opposites.1:
      say: S zaupanje=trust-noun | X se=REFLEXIVE | V gradi=build | T@focus-last dolga=long>many leta=year , | V2 izgubi=lose+it | L2 pa=but:pa+CONTRAST@parallel-halves | X2 se=REFLEXIVE | T2@focus-last v=in [ nekaj=a-few ] sekundah=second-time .
      clauses: 2=main
      also:
        - S X (V T) , (V2 L2 X2 T2 / V2 L2 T2 / T2 L2 X2 V2) ~X2
        - T X (V S) , (V2 L2 X2 T2 / T2 L2 X2 V2) / S X (V T) , V2 X2 L2 T2
        - zaupanje se gradi dolga leta, ampak izgubi se v nekaj sekundah.
        - zaupanje se gradi dolga leta, ampak se izgubi v nekaj sekundah.
      not: izgubi pa se > izgubi ampak se @word-for-this-sense(pa,ampak) / izgubiti pa se / izgubijo pa se @verb-agrees
    balanced-opposites.2:
      say: S slava=fame | V je=be | C glasna=loud in=and minljiva=ephemeral , | S2 pravo=genuine:pravi prijateljstvo=friendship | L2 pa=whereas:pa+CONTRAST@parallel-halves | V2 [ je=be ] | C2 tiho=quiet in=and trajno=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , S L2 V2 C
        - slava je minljiva in glasna, pravo prijateljstvo pa je trajno in tiho.
        - S V C , S2 V2 L2 C2
        - slava je minljiva in glasna, pravo prijateljstvo pa je tiho in trajno.
        - slava je glasna in minljiva, pravo prijateljstvo pa je trajno in tiho.
      not: pa je tiho > pa so tiho @verb-agrees / pa je tiha / pa je tih @adjective-agrees
    balanced-opposites.3:
      say: Vb nismo=not+PAST+we | V prišli=come , | L2 da=so-that | V2b bi=CONDITIONAL | V2 objokovali=lament | O2 preteklost=past-noun , | L3 temveč=but-rather@parallel-halves da=so-that | V3b bi=CONDITIONAL | X3 se=REFLEXIVE | V3 pripravili=prepare:pripraviti_se | O3 na=for:na prihodnost=future .
      clauses: 3=beside-2
      also: (Vb V) , L2 V2b V2 O2 , L3 V3b X3 (V3 O3)
      not: temveč > vendar @word-for-this-sense(temveč,vendar) / toda @word-for-this-sense(temveč,toda) / čeprav @word-for-this-sense(temveč,čeprav)
    balanced-opposites.4:
      say: P v=in samoti=solitude | Vb sem=PAST+i | X se=REFLEXIVE | V naučil=learn | Vc razumeti=understand | O sebe=self:sebe , | P2 v=in družbi=companionship | L2 pa=and:pa+CONTRAST@parallel-halves | V2 [ razumeti=understand ] | O2 druge=other .
      clauses: 2=main
      also:
        - O Vb X V Vc P , O2 L2 P2 / P Vb X V O Vc , P2 L2 O2 V2 / Vc O Vb X V P , V2 O2 L2 P2
        - V Vb X Vc O P , V2 O2 L2 P2
      notes: repeat-left-out
    balanced-opposites.5:
      say: M z=with vsakim=every novim=new prijateljem=friend | X se=REFLEXIVE | S naše=our žalosti=sorrow | V manjšajo=diminish , | S2 [ naše=our ] radosti=joy | L2 pa=and:pa+CONTRAST@parallel-halves | V2 množijo=multiply .
      clauses: 2=main
      also:
        - S X M V , S2 L2 V2 / M X V S , V2 L2 S2
        - M X V S , S2 L2 V2 / S X V M , S2 L2 V2 / S X V , S2 L2 V2 M
    story.1:
      say: S mesto=town | Vb je=PAST | V nameravalo=plan-verb | Vc porušiti=demolish | O razpadajoči=derelict stari=old most=bridge , | L2 zato=so | V2b je=PAST | S2 gospod_Silva=mr-silva | V2 vstal=stand-up , | L3 da=so-that | V3b bi=CONDITIONAL | V3 spregovoril=speak:spregovoriti .
      clauses: 2=main 3=under-2
    story.2:
      say: S kdo=who>which od=of vas=you-plural | X se=REFLEXIVE | T kot=as otrok=child | Vb ni=not+PAST | V učil=learn:učiti_se | Vc loviti_rib=fish-verb | P s=from:z tistega=that mostu=bridge ?
    story.3:
      say: V podpiral=support+it | O nas=we | Vb je=PAST | T v=in naši=our mladosti=youth , | S2 mi=we | L2 pa=and:pa+CONTRAST | O2 ga=it:on | V2 moramo=must | V2b podpreti=support:podpreti | T2 v=in njegovi=its starosti=old-age .
      clauses: 2=main
    story.4:
      say: T po=after bučnem=resounding aplavzu=applause | Vb je=PAST | S nekdo=someone | V vprašal=ask , | T2 kako_dolgo=how-long | V2b bo=FUTURE | V2 trajalo=take-time | S2 načrtovanje=plan-verb:načrtovanje popravil=repair-noun .
      clauses: 2=O
    story.5:
      say: S gospod_Silva=mr-silva | Vb je=PAST | P iz=from torbe=bag | V vzel=take | O natančne=meticulous načrte=technical-drawing , | L2 ki=RELATIVE | O2 jih=they | V2b je=PAST | V2 dokončal=finish+he | T2 dvajset=twenty let=year prej=earlier .
      clauses: 2=in-O
  questions:
    - Na kaj je gospod Silva spomnil poslušalce? | Na učenje ribolova. | Na pot v šolo. | Na veliko poplavo.
    - Kaj je bilo v njegovi torbi? | Načrti za popravila. | Fotografije njegove žene. | Kamen z mostu.

contracts:
  title: Pogodbe
  patterns:
    rights-and-duties:
      name: Navajanje pravic in dolžnosti
      shape:
        - S ima pravico V+ti O
        - S ima pravico do O
        - S je dolžan V+ti O
      notes: formal-right-with(imeti_pravico) formal-duty-with(dolžan) preposition-takes-case(do,GENITIVE)
      forms:
        - dolžan, dolžna, dolžni
    remote-condition:
      name: Določila za malo verjeten primer
      shape:
        - v primeru , da S V O , S V
        - če bi S V+l , bi V+l O
      notes: remote-condition-with(v_primeru) remote-condition-with(če_bi) clitic-second
  sentences:
    rights-and-duties.1:
      say: S najemnik=tenant | V ima=have>be | O pravico=right-entitlement>entitled@formal-right-with(imeti_pravico) | Vb uporabljati=use | Ob vrt=garden | L2 in=and | O2 ga=it:on | V2 je=be | C2 dolžan=obliged@formal-duty-with(dolžan) | V2b vzdrževati=maintain .
      clauses: 2=main
      also:
        - S V O Ob Vb L2 O2 V2 C2 V2b / S V O Vb Ob L2 C2 O2 V2 V2b
        - S V O Vb Ob L2 V2b O2 V2 C2
      not: dolžan vzdrževati > dolžna vzdrževati @adjective-agrees / dolžan vzdržuje @verb-form-after(dolžan,INFINITIVE) / dolžan za vzdrževati @word-not-needed(za)
    rights-and-duties.2:
      say: S vsi=all zaposleni=employee | V so=be>require | C dolžni=obliged>require@formal-duty-with(dolžan) | Vb upoštevati=adhere | O stroga=stringent varnostna=safety:varnosten pravila=rule laboratorija=laboratory .
      also:
        - O V C Vb S
        - S V C O Vb / O V S C Vb
      not: dolžni upoštevati > dolžan upoštevati @adjective-agrees / dolžni upoštevajo / dolžni upoštevali @verb-form-after(dolžni,INFINITIVE)
    rights-and-duties.3:
      say: S pogodba=contract | V določa=stipulate@formal-duty-with(določati) , | L2 da=that-clause | V2 moramo=must+we | O2 vsak=every račun=invoice | V2b plačati=pay | T2 v_roku=within tridesetih=thirty dni=day .
      clauses: 2=O
      also:
        - S V , L2 (V2 (O2 V2b T2) / O2 V2 V2b T2)
        - S V , L2 T2 V2 (V2b O2)
    rights-and-duties.4:
      say: M kot=as edina=sole dedinja=beneficiary:dedinja | V imate=have+you+POLITE | O pravico=right-entitlement@formal-right-with(imeti_pravico) | Vb sprejeti=accept ali=or zavrniti=refuse | Ob dediščino=inheritance .
      also:
        - M V O Ob Vb / Ob V M O Vb
        - kot edina dedinja imate pravico zavrniti ali sprejeti dediščino.
        - O V M (Vb Ob) / V M O (Vb Ob)
        - kot edina dedinja imate pravico dediščino zavrniti ali sprejeti.
    rights-and-duties.5:
      say: S vsak=every udeleženec=participant | V ima=have | O pravico=right-entitlement do=to:do@formal-right-with(pravica_do) anonimnosti=anonymity , | L2 ki=RELATIVE | V2 so=be>have | O2 jo=it:ona | S2@subject-before-complement raziskovalci=researcher | C2 dolžni=obliged>duty | V2b varovati=protect .
      clauses: 2=in-O
      also:
        - S V O , L2 V2 O2 C2 (V2b S2)
        - O , L2 V2 O2 S2 C2 V2b , V S
      not: do anonimnosti > na anonimnosti @fixed-pair(pravica,do) / do anonimnost / do anonimnostjo @preposition-takes-case(do,GENITIVE)
    remote-condition.1:
      say: L2 v_primeru=case:v_primeru>if@remote-condition-with(v_primeru) , da=that-clause>if | S2 katera_koli=any stranka=party-contract | V2 ne=not>fail-to izpolni=fulfill | O2 [ svojih=its:svoj ] pogodbenih=contractual obveznosti=obligation , | S pogodba=agreement | T takoj=immediately | V preneha=end-verb:prenehati .
      also:
        - S (T V) L2 S2 (V2 O2) / L2 S2 (V2 O2) , S (T V)
        - L2 S2 (V2 O2) , T V S
      not: da > ki @word-for-this-sense(da,ki) / ali @fixed-pair(v_primeru,da) / kaj @word-for-this-sense(da,kaj)
    remote-condition.2:
      say: L2 če=if | O2 posojila=loan | V2b ne=not>fail-to bi=CONDITIONAL@remote-condition-with(če_bi) | V2 odplačali=repay+you+POLITE | T2 pravočasno=on-time , | X se=REFLEXIVE | Vb bodo=FUTURE | V@verb-before-new-subject obračunale=accrue | S@new-subject-last dodatne=additional obresti=interest-money .
      also:
        - L2 (O2 V2b (V2 T2) / V2b (V2 O2 T2)) , X Vb V S / (S X Vb V / V X Vb S) , L2 (O2 V2b (V2 T2) / V2b (V2 O2 T2))
        - L2 (O2 V2b (V2 T2) / V2b (V2 O2 T2)) , X Vb S V / L2 O2 T2 V2b V2 , X Vb V S
      not: posojila ne bi odplačali > posojilo ne bi odplačali @negation-case(GENITIVE) / posojila ne bi odplačati @verb-form-after(bi,PARTICIPLE) / posojila ni bi odplačali @negation-with(ne)
    remote-condition.3:
      say: M v=in malo_verjetnem=unlikely primeru=case@remote-condition-with(v_primeru) spora=dispute | Vb bo=FUTURE | V@verb-before-new-subject posredovala=mediate | S@new-subject-last neodvisna=independent strokovnjakinja=expert:strokovnjakinja .
      also:
        - M Vb S V / S Vb (V M)
        - V Vb S M
      not: primeru spora > primer spora @preposition-takes-case(v,LOCATIVE) / primeru spor @preposition-takes-case(v_primeru,GENITIVE) / primeru od spora @word-not-needed(od)
    remote-condition.4:
      say: L2 če=if | V2b bi=CONDITIONAL@remote-condition-with(če_bi) | X2 se=REFLEXIVE | V2@verb-before-new-subject pojavil=arise | S2@new-subject-last [ kakršen_koli=any:kakršen_koli ] dvom=doubt-noun o=about pristnosti=authenticity slike=painting , | Vb bomo=FUTURE+we | V povrnili=refund-verb | O celotno=whole:celoten kupnino=price:kupnina .
      also:
        - (V Vb O / O Vb V) , L2 V2b X2 V2 S2
        - L2 V2b X2 (V2 S2) , Vb (V O)
        - če bi se o pristnosti slike pojavil kakršen koli dvom, bomo povrnili celotno kupnino.
    remote-condition.5:
      say: L2 če=if | V2b bi=CONDITIONAL@remote-condition-with(če_bi) | S2 kupci=buyer | V2 odstopili=withdraw | O2 od=from:od nakupa=buy:nakup>sale , | Vb bi=CONDITIONAL | M nepreklicno=irrevocably | V izgubili=forfeit+they | O aro=deposit .
      also:
        - L2 V2b S2 (V2 O2) , Vb (M V O)
        - kupci bi nepreklicno izgubili aro, če bi odstopili od nakupa.
        - kupci bi aro nepreklicno izgubili, če bi odstopili od nakupa.
        - če bi odstopili od nakupa, bi kupci nepreklicno izgubili aro.
        - kupci bi, če bi odstopili od nakupa, nepreklicno izgubili aro.
        - (O Vb M V / M Vb V O) , L2 V2b S2 V2 O2
    story.1:
      say: L2 preden=before:preden | V2b je=PAST | S2 gospod_Silva=mr-silva | V2 pustil=leave-behind | O2 mačko=cat | P2 pri=at>with Mii=mia , | R ji=she+DATIVE | Vb je=PAST | V izročil=hand-verb | O podrobno=detailed pogodbo=contract .
    story.2:
      say: S mačka=cat | V je=be | C upravičena=entitled | M do=to:do kavča=sofa , | S2 vi=you:vi+POLITE | L2 pa=and:pa+CONTRAST | V2 ste=be | C2 dolžni=obliged | V2b postreči=serve | O2 zajtrk=breakfast | T2 ob=at:ob petih=five .
      clauses: 2=main
    story.3:
      say: L2 v_primeru=case:v_primeru>if , da=that-clause>if | X2 se=REFLEXIVE | V2 ne=not>fail-to zbudite=wake-up+you+POLITE , | Vb bo=FUTURE | S mačka=cat | M brez=without odlašanja=delay:odlašanje | V izrazila=express | O svoje=its:svoj nezadovoljstvo=grievance .
    story.4:
      say: S Mia=mia | Vb je=PAST | M vestno=diligently | V ubogala=obey | L2 in=and | T2 cel=whole teden=week | V2b ni=not+PAST | T2b niti=even:niti>never enkrat=once>never | V2 zamudila=late:zamuditi .
      clauses: 2=main
    story.5:
      say: L2 ko=when-link | X2 se=REFLEXIVE | V2b je=PAST | S2 gospod_Silva=mr-silva | V2 vrnil=return , | Vb so=PAST | O ga=he | S njene=her osuple=astonished stranke=client | V rotile=beg , | L3 naj=should:naj | O3 pogodbo=contract | V3 podaljša=prolong .
      clauses: 3=Ob
  questions:
    - Kaj je pogodba zahtevala od Mie? | Da postreže zajtrk ob petih. | Da zaliva vrt. | Da vsak večer pokliče.
    - Zakaj so stranke želele, da pogodba velja še naprej? | Mia je bila končno točna. | Mia je znižala cene. | Rade so se igrale z mačko.

research:
  title: Raziskave
  patterns:
    to-what-extent:
      name: V kolikšni meri kaj drži
      shape:
        - S V , v kolikšni meri S V O
        - S V C le toliko , kolikor V
      notes: extent-with(v_kolikšni_meri) fixed-pair(toliko,kolikor)
    denying-an-inference:
      name: Zavračanje prenagljenega sklepa
      shape:
        - S še ne pomeni , da S V
        - iz tega ne sledi , da S V
      notes: deny-inference-with(še_ne_pomeni) that-clause-with(da)
  sentences:
    to-what-extent.1:
      say: S študija=study-noun | V preučuje=examine , | M2 v=in kolikšni=how-much:kolikšen@extent-with(v_kolikšni_meri) meri=extent | S2 pomanjkanje=lack-noun spanja=sleep-noun | V2 vpliva=affect | O2 na=on kognitivne=cognitive sposobnosti=ability .
      clauses: 2=O
      also: S V , M2 (V2 S2 O2 / O2 V2 S2)
      not: kolikšni meri > kolikšna mera @preposition-takes-case(v,LOCATIVE) / kolikšnem meri @noun-gender(mera,FEMININE) / tolikšni meri @word-for-this-sense(kolikšen,tolikšen)
    to-what-extent.2:
      say: V ne=not vemo=know+we | T še=yet , | M2 v=in kolikšni=how-much:kolikšen@extent-with(v_kolikšni_meri) meri=extent | S2 hrup=noise | V2 ovira=hinder | O2 sporazumevanje=communication med=between kiti=whale .
      clauses: 2=O
      also: (T V) , M2 (S2 V2) O2 / M2 S2 V2 O2 , T V
    to-what-extent.3:
      say: S hipoteza=hypothesis | V je=be | C uporabna=useful | M le=only:le toliko=much:toliko>extent , | L2 kolikor=as:kolikor@fixed-pair(toliko,kolikor) | O2 jo=it:ona | V2 je=be>can | C2 mogoče=possible>can | V2b preveriti=test-verb .
      also:
        - S V M C , L2 O2 V2 C2 V2b
        - hipoteza je uporabna le, kolikor jo je mogoče preveriti.
      not: toliko , kolikor > toliko , koliko @word-for-this-sense(kolikor,koliko) / tako , kolikor / toliko , kakšen @fixed-pair(toliko,kolikor)
    to-what-extent.4:
      say: V podcenila=underestimate | Vb sem=PAST+i , | M2 do=to:do katere=which mere=degree@extent-with(do_katere_mere) | X2 lahko=can:lahko | S2 moji=my [ lastni=own ] predsodki=preconception | V2 izkrivijo=skew | O2 rezultate=result .
      clauses: 2=O
      also:
        - V Vb , M2 (X2 S2) (V2 O2)
        - M2 (X2 S2) V2 O2 , Vb V / V Vb , M2 X2 O2 V2 S2
        - podcenila sem, do katere mere lahko lastni predsodki izkrivijo rezultate.
    to-what-extent.5:
      say: M v=in kolikšni=how-much:kolikšen@extent-with(v_kolikšni_meri) meri=extent | V je=be>depend | S natančnost=accuracy vaših=your:vaš napovedi=forecast | C odvisna=depend | O od=from:od>on lokalnih=local meteoroloških=meteorological podatkov=data ?
      also: M V (S O) C
      not: odvisna od > odvisna na @verb-takes-preposition(odvisen,od) / odvisen od / odvisne od @word-agrees-with(odvisna,natančnost)
    denying-an-inference.1:
      say: S korelacija=correlation med=between [ dvema=two ] stvarema=thing+DUAL | X [ še=yet ] | V ne=not pomeni=mean@deny-inference-with(še_ne_pomeni) , | L2 da=that-clause | S2 ena=one | V2 povzroča=cause:povzročati | O2 drugo=other .
      clauses: 2=O
      not: ne pomeni , da > ni pomeni , da @negation-with(ne) / ne misli , da @word-for-this-sense(pomeniti,misliti) / ne pomeni , ki @word-for-this-sense(da,ki)
    denying-an-inference.2:
      say: S [ to=this ] , | L2 da=that-clause>because | O2 teorijo=theory | V2 podpira=support | S2@new-subject-last ugleden=eminent profesor=professor , | X [ še=yet ] | V ne=not pomeni=mean@deny-inference-with(še_ne_pomeni) , | L3 da=that-clause | V3 je=be+it | C3 pravilna=correct .
      clauses: 2=in-S 3=O
      also: S , L2 S2 (V2 O2) , X V , L3 V3 C3 / L2 (S2 V2 O2 / O2 V2 S2) , S X V , L3 V3 C3
    denying-an-inference.3:
      say: S sprememba=change-noun | V je=be | C skoraj=almost neopazna=imperceptible , | L2 vendar=but:vendar | M2 iz=from tega=this | V2 ne=not sledi=follow-logically@deny-inference-with(iz_tega_ne_sledi) , | L3 da=that-clause | O3 jo=it:ona | X3 lahko=can:lahko | V3@verb-after-clitics prezremo=ignore+we .
      clauses: 2=main 3=S2
      also: S V C , L2 V2 M2 , L3 O3 X3 V3
      not: iz tega ne sledi > iz to ne sledi @preposition-takes-case(iz,GENITIVE) / iz tega ni sledi @negation-with(ne) / iz tega sledi ne @negation-before-verb
    denying-an-inference.4:
      say: S najdba=find:najdba teh=this artefaktov=artifact na=at:na tem=this>here kraju=place>here | X [ še=yet ] | V ne=not dokazuje=prove@deny-inference-with(še_ne_dokazuje) , | L2 da=that-clause | V2b so=PAST+they | V2 bili=be+PAST | V2c izdelani=make:izdelati+PASSIVE | P2 tukaj=here .
      clauses: 2=O
      also:
        - S X V , L2 V2b (V2 P2) V2c
        - najdba teh artefaktov tukaj še ne dokazuje, da so bili izdelani na tem kraju.
    denying-an-inference.5:
      say: M iz=from tako=such skromnih=meager dokazov=evidence | V ni=be+not>can+not | C mogoče=possible>can@deny-inference-with(ni_mogoče_sklepati) | Vb sklepati=conclude , | L2 da=that-clause | V2 je=be | S2 ta=this aditiv=food-additive | C2 neškodljiv=harmless .
      clauses: 2=O
      also: V C (Vb M) , L2 V2 S2 C2 / L2 V2 S2 C2 , (M V C Vb / V C Vb M)
      not: ni mogoče sklepati > ne mogoče sklepati @negative-verb(ni) / ni mogoč sklepati @form-needed(NEUTER) / ni mogoče sklepa @verb-form-after(mogoče,INFINITIVE)
    story.1:
      say: S Nina=nina | Vb je=PAST | V merila=measure , | M2 v=in kolikšni=how-much:kolikšen meri=extent | S2 barva=color | V2 vpliva=influence-verb | O2 na=on vedenje=behavior čebel=bee .
      clauses: 2=O
    story.2:
      say: S njeni=her rezultati=result | Vb so=PAST | X se=REFLEXIVE | V zdeli=seem | C nedvoumni=unequivocal , | L2 saj=because:saj | V2b je=PAST | S2 skoraj=almost vsaka=every čebela=bee | V2 letela=fly | P2 k=to modrim=blue rožam=flower ob=next-to Sarini=sara+POSSESSIVE ograji=fence .
    story.3:
      say: S dejstvo=fact , | L2 da=that-clause | X2 se=REFLEXIVE | V2 zbirajo=gather+they | P2 tam=there , | X še=yet | V ne=not dokazuje=prove , | L3 da=that-clause | V3 imajo=prefer+PART+they raje=prefer | O3 modro=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V izkazalo=turn-out | X se=REFLEXIVE | Vb je=PAST , | L2 da=that-clause | V2b je=PAST | S2 Sarina=sara+POSSESSIVE mala=small:mali hčerka=daughter | R2 čebelam=bee | M2 skrivaj=surreptitiously | V2 stregla=serve:streči | O2 sladkano=sugar:sladkan vodo=water .
      clauses: 2=S
    story.5:
      say: S Nina=nina | Vb je=PAST | V popravila=revise | O svojo=her:svoj metodologijo=methodology | L2 in=and | X2 se=REFLEXIVE | P2 v=in objavljenem=publish članku=article | V2 zahvalila=thank | R2 svoji=her:svoj najmlajši=young+SUPERLATIVE sodelavki=colleague:sodelavka .
      clauses: 2=main
  questions:
    - Zakaj so se čebele zbirale ob ograji? | Otrok jim je dajal sladkano vodo. | Raje so imele modre rože. | Tam ni bilo vetra.
    - Komu se je Nina zahvalila v članku? | Sarini hčerki. | Svojemu profesorju. | Gospodu Silvi.

diplomacy:
  title: Diplomacija
  patterns:
    softened-disagreement:
      name: Obzirno nestrinjanje
      shape:
        - sprašujem se , ali ni S morda C
        - morda se motim , vendar S V O
      notes: soften-with(morda) soften-with(nekoliko) indirect-question-with(ali)
    tactful-refusal:
      name: Taktna zavrnitev
      shape:
        - čeprav V O , žal ne morem V+ti
        - z veseljem bi V+l O , vendar S V
      notes: tactful-refusal-with(žal) soften-with(bi) although-with(čeprav)
  sentences:
    softened-disagreement.1:
      say: X z_vsem_spoštovanjem=with-all-due-respect | Xb se=REFLEXIVE | V@verb-before-clause sprašujem=wonder+i , | L2 ali=whether | V2 ni=be+not | S2 ta=this taktika=tactic | X2 [ morda=perhaps>may@soften-with(morda) ] | C2 nekoliko=somewhat kontraproduktivna=counterproductive .
      clauses: 2=O
      also:
        - (X Xb V / X , V Xb) , L2 (V2 S2 X2) C2
        - V Xb , X , L2 (V2 S2 X2) C2
      not: se sprašujem , ali > se sprašujem , da @indirect-question-with(ali) / me sprašujem , ali @reflexive-verb(se) / se spraševati , ali @verb-agrees
    softened-disagreement.2:
      say: V razumem=understand+i | O tvoje=your nezadovoljstvo=frustration , | L2 vendar=but:vendar | V2 nisem=be+not+i@soften-with(nisem_prepričan) | C2 prepričan=certain , | L3 da=that-clause | V3b je=PAST | V3 ravnal=act+he | M3 iz=from>because-of zlobe=malice .
      clauses: 2=main 3=O2
      also:
        - (V O) , L2 V2 C2 , L3 V3b (V3 M3)
        - V O , L2 C2 V2 , L3 V3b V3 M3
      not: nisem prepričan > ne sem prepričan @negative-in-verb / nisem prepričana @form-matches-speaker / nisem varen @word-for-this-sense(prepričan,varen)
    softened-disagreement.3:
      say: X morda=perhaps>may@soften-with(morda) | V imaš=have+you>be+you | Xb [ res=really>quite-possibly ] | C prav=right-person:imeti_prav , | L2 toda=but:toda | X2 [ ali=QUESTION ] | R2 nama=we:midva+DATIVE | V2b ne=not bi=CONDITIONAL | M2 bolj=more:bolj | V2 pomagal=help | S2@new-subject-last spravljivejši=conciliatory+COMPARATIVE ton=tone ?
      clauses: 2=main
      also:
        - X (V Xb) C , L2 X2 R2 (V2b M2 V2 S2 / (S2 V2b) (M2 V2))
        - X V C , L2 X2 V2b R2 (S2 M2 V2 / M2 V2 S2) / X V Xb C , L2 X2 V2b R2 (S2 M2 V2 / M2 V2 S2)
    softened-disagreement.4:
      say: S [ mi=we ] | O zadevo=matter | V vidimo=see | M@focus-last nekoliko=slightly@soften-with(nekoliko) drugače=differently , | L2 saj=because:saj | S2 donosnost=profitability | V2 ni=be+not | C2 naša=our edina=sole skrb=concern .
      also:
        - (S O V M / S V O M / O S V M / S O M V) , L2 (S2 V2 C2 / C2 V2 S2)
        - mi zadevo vidimo nekoliko drugače, saj donosnost ni edina naša skrb.
      not: nekoliko drugače > nekoliko drugačen @form-needed(ADVERBIAL) / majhno drugače @word-for-this-sense(nekoliko,majhno) / nekoliko drugo @word-for-this-sense(drugače,drugo)
    softened-disagreement.5:
      say: X morda=perhaps@soften-with(morda_se_motim) | Xb se=REFLEXIVE | V motim=mistaken:motiti_se+i , | L2 vendar=but:vendar | X2 se=REFLEXIVE | V2 zdi=seem , | L3 da=that-clause | S3 te=this številke=figure-number | V3 ne=not potrjujejo=substantiate | O3 vaše=your:vaš trditve=claim-noun .
      clauses: 2=main 3=S2
      also:
        - X Xb V , L2 (X2 V2) , L3 S3 (V3 O3)
        - X Xb V , L2 (X2 V2) , L3 O3 S3 V3
        - morda se motim, vendar te številke, se zdi, ne potrjujejo vaše trditve.
    tactful-refusal.1:
      say: L2 čeprav=although | M2@manner-before-verb [ zelo=very ] | V2 cenim=appreciate+i | O2 vašo=your:vaš velikodušno=generous ponudbo=proposition , | O jo=it:ona | V@verb-after-clitics moram=must+i | X žal=unfortunately>regret@tactful-refusal-with(žal) | Vb odkloniti=decline .
      also:
        - L2 (M2 V2 O2 / O2 M2 V2) , O (V X) Vb
        - X O V Vb , L2 (M2 V2 O2 / O2 M2 V2)
        - vašo velikodušno ponudbo moram žal odkloniti, čeprav jo zelo cenim.
        - žal moram odkloniti vašo velikodušno ponudbo, čeprav jo zelo cenim.
        - žal moram vašo velikodušno ponudbo odkloniti, čeprav jo zelo cenim.
        - L2 (M2 V2 O2 / O2 M2 V2) , (V X) Vb / X V Vb , L2 (M2 V2 O2 / O2 M2 V2) ~O
      not: jo moram žal > moram žal jo @clitic-second / jo morem žal @word-for-this-sense(morati,moči) / jo moram žalost @word-for-this-sense(žal,žalost)
    tactful-refusal.2:
      say: V obžalujemo=regret+we@tactful-refusal-with(obžalujemo) , | L2 da=that-clause | T2 letos=year:letos>this+year | V2 ne=not moremo=can+we>able+we | V2b subvencionirati=subsidize | O2 vašega=your:vaš festivala=festival .
      clauses: 2=O
      also:
        - V , L2 ((T2 O2) V2 V2b / V2 V2b O2 T2 / V2 T2 V2b O2)
        - V , L2 O2 V2 (V2b T2)
      not: moremo subvencionirati > moramo subvencionirati @word-for-this-sense(moči,morati) / moremo subvencionirali @verb-form-after(moremo,INFINITIVE) / lahko subvencionirati @form-of-word(lahko,ne_moremo)
    tactful-refusal.3:
      say: S vajino=your:vajin+DUAL zaupanje=trust-noun | O me=i | Vb je=PAST | V ganilo=touched:ganiti , | L2 vendar=but:vendar | M2@manner-before-verb raje=prefer:raje@soften-with(raje_ne_bi) | V2b ne=not bi=CONDITIONAL | V2 bila=be+PARTICIPLE+i>act+i | C2 posrednica=intermediary:posrednica .
      clauses: 2=main
      also:
        - V O Vb S , L2 M2 V2b V2 C2
        - vajino zaupanje me je ganilo, vendar bi raje ne bila posrednica.
        - S O Vb V , L2 C2 M2 V2b V2
    tactful-refusal.4:
      say: M@manner-before-verb z_veseljem=gladly | Vb bi=CONDITIONAL | V uredil=edit+i | O antologijo=anthology , | L2 vendar=but:vendar | V2 je=be | S2 moj=my urnik=schedule | X2 žal=unfortunately@tactful-refusal-with(žal) | C2 poln=full .
      clauses: 2=main
      also:
        - (M Vb V O / O Vb (M V)) , L2 (V2 (S2 X2) / X2 V2 S2) C2
        - (M Vb V O / O Vb (M V)) , L2 S2 V2 X2 C2 / V Vb O M , L2 V2 (S2 X2) C2
      not: bi uredil > bi uredim / bi urediti @verb-form-after(bi,PARTICIPLE) / uredil bi @clitic-second
    tactful-refusal.5:
      say: L2 čeprav=although | V2 nismo=be+not+we | C2 nenaklonjeni=averse | M2 prihodnjemu=future-adj sodelovanju=collaboration , | O teh=this pogojev=terms | X žal=unfortunately@tactful-refusal-with(žal) | V@verb-after-object ne=not moremo=can+we | Vb sprejeti=accept .
      also:
        - L2 (V2 C2 M2 / M2 V2 C2) , ((O X) V Vb / X V Vb O) / ((O X) V Vb / X V Vb O) , L2 (V2 C2 M2 / M2 V2 C2)
        - L2 V2 M2 C2 , ((O X) V Vb / X V Vb O)
    story.1:
      say: S Omar=omar , | S2 ki=RELATIVE | X2 se=REFLEXIVE>self | V2b je=PAST | V2 imel=consider-regard | C2 za=as:za kitarskega=guitar:kitarski virtuoza=virtuoso , | X se=REFLEXIVE | Vb je=PAST | V ponudil=offer , | L3 da=that-clause | V3b bo=FUTURE | T3 vsak=every večer=evening | V3@verb-after-clitics igral=play-music | P3 v=in Tomovi=tom+POSSESSIVE restavraciji=restaurant .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 čeprav=although | M2@manner-before-verb zelo=very | V2 cenim=value-verb+i | O2 tvojo=your ponudbo=offer-noun , | O tvoje=your družine=family | Vb ne=not bi=CONDITIONAL | V mogel=can+i | Vc prikrajšati=deprive | Ob za=for>of tvojo=your družbo=companionship .
    story.3:
      say: S to=that:ta | V je=be | C pozorno=thoughtful od=of tebe=you , | L2 a=but:a | X2 morda=perhaps | M2@manner-before-verb nekoliko=slightly | V2 precenjuješ=overestimate+you | O2 najino=our:najin žrtev=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | Vb je=PAST | T končno=finally | V priznal=confess , | L2 da=that-clause | V2b so=PAST | S2 Omarjeve=omar+POSSESSIVE otožne=melancholy pesmi=song | T2 nekoč=once:nekoč | V2 spravile=put:spraviti+CAUSATIVE>cry | P2 v=into jok=cry:jok | O2 dva=two gosta=guest+DUAL>customer .
      clauses: 2=O
    story.5:
      say: T zdaj=now | S Omar=omar | V igra=play-music | Tb@focus-last le=only:le ob=at:ob zapiranju=closing-time | L2 in=and | S2 gostje=guest | X2 se=REFLEXIVE | V2 razidejo=disperse | T2@focus-last v=in>within nekaj=a-few minutah=minute .
      clauses: 2=main
  questions:
    - Zakaj je Tom ponudbo sprva zavrnil? | Omarjeve pesmi so goste spravile v jok. | Omar je hotel preveč denarja. | Restavracija je bila premajhna.
    - Kdaj Omar igra zdaj? | Ob zapiranju. | Med kosilom. | Samo ob rojstnih dnevih.

literature:
  title: Književnost
  patterns:
    setting-a-scene:
      name: Oris prizorišča
      shape:
        - P je V+l S
        - S je V+l , S pa je V+l
      notes: place-first new-subject-last imperfective-for-ongoing
    foreshadowing:
      name: Namig na to, kar prihaja
      shape:
        - niti slutil ni , da bo S V+l O
        - T bo V+l O
      notes: foreshadow-with(bo) reported-tense-stays fixed-expression(niti_slutiti)
  sentences:
    setting-a-scene.1:
      say: S jezero=lake | X se=REFLEXIVE | Vb je=PAST | V lesketalo=shimmer@imperfective-for-ongoing | P v=in mesečini=moonlight | L2 in=and | P2 po=through:po dolini=valley | V2b je=PAST | V2@verb-before-new-subject odmeval=echo-verb | S2@new-subject-last oddaljen=distant zvon=bell .
      clauses: 2=main
      also:
        - (S X Vb (V P) / P X Vb (V S)) L2 (P2 V2b V2 S2 / S2 V2b V2 P2)
        - P X Vb (V S) L2 P2 V2b S2 V2 / (S X Vb (V P) / P X Vb (V S)) L2 S2 V2b P2 V2
      not: se je lesketalo > je se lesketalo @word-before-word(se,je) / se je lesketal @noun-gender(jezero,NEUTER) / je lesketalo @reflexive-verb(se)
    setting-a-scene.2:
      say: P na=at:na koncu=end sadovnjaka=orchard | Vb je=PAST | V@verb-before-new-subject stala=stand@imperfective-for-ongoing | S@new-subject-last pusta=austere hiša=house z=with razmajanim=rickety lesenim=wooden stopniščem=staircase .
      also:
        - S Vb V P
        - na koncu sadovnjaka je stala pusta hiša z lesenim razmajanim stopniščem.
      not: je stala > stala je @clitic-second / je stal @word-agrees-with(stala,hiša) / je vstala @word-for-this-sense(stati,vstati)
    setting-a-scene.3:
      say: P zunaj=outside-adv | Vb je=PAST | V@verb-before-new-subject divjal=blow:divjati@imperfective-for-ongoing | S@new-subject-last vihar=gale , | P2 notri=inside-adv | L2 pa=whereas:pa+CONTRAST>while | V2b so=PAST | X2 se=REFLEXIVE | S2 popotniki=traveler | V2 stiskali=huddle | P2b okoli=around plapolajoče=flicker:plapolati sveče=candle .
      clauses: 2=main
      also:
        - P Vb V S , (P2 L2 V2b X2 (S2 V2 P2b) / S2 L2 V2b X2 P2 V2 P2b)
        - (P Vb V S / S Vb V P) , (P2 L2 V2b X2 (P2b V2 S2 / S2 (V2 P2b)) / S2 L2 V2b X2 V2 P2 P2b)
    setting-a-scene.4:
      say: P visoko=high-adv nad=over spečim=sleep mestom=town | Vb je=PAST | Pb na=on okrašenem=ornate železnem=iron:železen balkonu=balcony | V@verb-before-new-subject čepela=perch@imperfective-for-ongoing | S@new-subject-last samotna=solitary sova=owl .
      also:
        - P Vb (Pb V S) / S Vb (V P) Pb / P Pb Vb V S / S Vb V Pb P
        - Pb Vb P V S / Pb P Vb V S / S Vb P Pb V
        - visoko nad spečim mestom je na železnem okrašenem balkonu čepela samotna sova.
    setting-a-scene.5:
      say: S plima=tide | Vb je=PAST | V upadala=ebb@imperfective-for-ongoing | L2 in=and | S2 prazno=empty pristanišče=harbor | V2b je=PAST | V2 dišalo=smell | O2 po=of:po@verb-takes-preposition(dišati,po) soli=salt .
      clauses: 2=main
      also:
        - S2 V2b V2 O2 L2 S Vb V
        - S Vb V L2 S2 V2b O2 V2
      not: dišalo po > dišalo iz @verb-takes-preposition(dišati,po) / vohalo po @word-for-this-sense(dišati,vohati) / dišala po @noun-gender(pristanišče,NEUTER)
    foreshadowing.1:
      say: X@particle-before-focus(niti) niti=even:niti | V slutila=suspect:slutiti+she>know+she | Vb ni=not+PAST , | L2 da=that-clause | V2b bo=FUTURE@foreshadow-with(bo) | S2 ta=this malenkost=trifle | V2 spremenila=change | O2 tok=course-direction njenega=her življenja=life .
      clauses: 2=O
      also:
        - ((X Vb) V / Vb V) , L2 V2b S2 V2 O2 ~X
        - L2 V2b S2 V2 O2 , (X V Vb / Vb X V / X Vb V)
      not: ni , da bo > je , da bo @negative-concord(niti) / ni , da @word-needed(bo) / ni , da bodo @verb-agrees
    foreshadowing.2:
      say: T leta=year+PLURAL pozneje=later | X se=REFLEXIVE | Vb bo=FUTURE@foreshadow-with(bo) | V spomnil=remember+he | O njenega=her nedoumljivega=inscrutable nasmeha=smile-noun | L2 in=and | T2 končno=finally | V2 razumel=understand | O2 njegov=its pomen=meaning .
      clauses: 2=main
      also:
        - O X Vb (V T) L2 T2 V2 O2
        - V X Vb T O L2 T2 V2 O2 / T X Vb V O L2 O2 T2 V2
      not: se bo spomnil > bo se spomnil @word-before-word(se,bo) / se bo spomniti / se bo spomni @verb-form-after(bo,PARTICIPLE)
    foreshadowing.3:
      say: S nihče=nobody od=of nas=we | T takrat=at-that-time | Vb ni=not+PAST | V slutil=suspect:slutiti@foreshadow-with(ni_slutil) , | L2 da=that-clause | S2 rahli=gentle dež=rain | V2 naznanja=herald@reported-tense-stays | O2 poplavo=flood stoletja=century .
      clauses: 2=O
      also:
        - (T (S Vb) V / S Vb T V) , L2 S2 V2 O2
        - S Vb V T , L2 S2 V2 O2 / L2 S2 V2 O2 , (T S) Vb V
      not: ni slutil > je slutil @negative-concord(nihče) / ne slutil @past-negation-with(ni) / ni slutili @word-agrees-with(slutil,nihče)
    foreshadowing.4:
      say: S to=this>it | V bo=be+FUTURE@foreshadow-with(bo) | C njihovo=their zadnje=last skupno=together:skupen poletje=summer | T pred=before razdorom=rift med=between njihovimi=their družinami=family .
      also:
        - T V S C
        - to bo zadnje njihovo skupno poletje pred razdorom med njihovimi družinami.
        - S V T C
        - to bo njihovo zadnje skupno poletje pred razdorom med družinami.
    foreshadowing.5:
      say: S čas=time | R mi=i+DATIVE | Vb bo=FUTURE@foreshadow-with(bo) | T nazadnje=eventually | V dal_prav=vindicate , | L2 a=but:a | T2 tistega=that večera=evening | V2b je=PAST | S2 moje=my opozorilo=warning | V2 naletelo=meet:naleteti>receive | O2 na=on posmeh=derision .
      clauses: 2=main
      also:
        - (S R Vb T V / T R Vb S V) , L2 (T2 V2b S2 / S2 V2b T2 / V2b (T2 S2)) V2 O2
        - T R Vb V S , L2 (T2 V2b S2 / S2 V2b T2) V2 O2
    story.1:
      say: P nad=over reko=river | Vb je=PAST | V@verb-before-new-subject ležala=lie | S@new-subject-last megla=fog , | S2 zapuščena=forlorn postava=figure-person | L2 pa=and:pa+CONTRAST | V2b je=PAST | V2 sedela=sit | L3 in=and | V3 čakala=wait | O3 na=for:na zadnji=last avtobus=bus .
      clauses: 2=main 3=main
    story.2:
      say: S to=this>it | Vb je=PAST | V bil=be+PAST | C Leo=leo , | S2 ki=RELATIVE | V2b je=PAST | V2 tuhtal=brood | O2 o=about romanu=novel , | L3 ki=RELATIVE | O3 ga=it:on | V3b je=PAST | V3@verb-before-new-subject zavrnilo=reject | T3 že=already | S3@new-subject-last devet=nine založnikov=publisher .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: O@topic-first rokopis=manuscript | Vb je=PAST | V pustil=leave-behind+he | P na=on klopi=bench , | V2 ne=not vedoč=know+CONVERB@literary-form(vedoč) , | L3 da=that-clause | X3 se=REFLEXIVE | V3b bo=FUTURE | V3 vrnil=return+it | T3 v=in>within enem=one tednu=week .
      clauses: 3=O2
    story.4:
      say: S voznik=driver avtobusa=bus | O ga=it:on | Vb je=PAST | V našel=find , | O2@pronoun-before-verb ga=it:on | T2 čez_noč=overnight | V2 prebral=read:prebrati | L3 in=and | O3 ga=it:on | V3 izročil=hand-verb | R3 svoji=his:svoj hčerki=daughter , urednici=editor:urednica .
      clauses: 2=main 3=main
    story.5:
      say: V vrnil=return+it | X se=REFLEXIVE | Vb je=PAST | M s=with pogodbo=contract in=and z=with voznikovim=driver+POSSESSIVE listkom=note , | S2 ki=RELATIVE | V2b je=PAST | V2 zahteval=demand | O2 nadaljevanje=sequel .
      clauses: 2=in-M
  questions:
    - Kje je Leo pustil svoj rokopis? | Na klopi. | Na avtobusu. | V knjižnici.
    - Kdo je bila urednica? | Voznikova hčerka. | Voznikova žena. | Miina prijateljica.

layers:
  title: Plasti
  patterns:
    nested-clauses:
      name: Misel znotraj misli
      shape:
        - S V , da je S , ki V O , V+l O
        - S V , ali je S , ki V , C
      notes: nested-clauses relative-after-noun clitic-second
    the-aside:
      name: Vrinjena pripomba
      shape:
        - S je , kot V , C
        - S , ki V O , je V+l
      notes: aside-after-phrase extra-information clitic-second
  sentences:
    nested-clauses.1:
      say: V sumim=suspect+i , | L2 da=that-clause | X2 si=REFLEXIVE | V2b je=PAST | S2 moški=man , | S3 ki=RELATIVE@nested-clauses | R3 nama=we:midva+DATIVE | V3b je=PAST | V3 prodal=sell | O3 to=this starinsko=antique uro=clock , | V2 izmislil=fabricate | O2 celo=whole zgodbo=story o=about njenem=its:njen izvoru=origin .
      clauses: 2=O 3=in-S2
      also: V , L2 X2 V2b (S2 , S3 R3 V3b (V3 O3) , (V2 O2) / O2 V2 S2 , S3 R3 V3b V3 O3)
      not: si je moški , ki > moški si je , ki @clitic-second / je si moški , ki @word-before-word(si,je) / si je moški , kdo @relative-with(ki)
    nested-clauses.2:
      say: S kustosinja=curator:kustosinja | Vb je=PAST | V priznala=admit , | L2 da=that-clause | V2 je=be | S2 vaza=vase , | L3 ki=RELATIVE@nested-clauses | O3 jo=it:ona | V3b je=PAST | V3 kupil=buy | S3 muzej=museum , | C2 kopija=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S Vb V , L2 V2 S2 , L3 O3 V3b S3 V3 , C2
        - S Vb V , L2 V2 C2 S2 , L3 O3 V3b (S3 V3)
      not: ki jo je kupil > ki je kupil @pronoun-repeats-noun(jo) / ki ga je kupil @noun-gender(vaza,FEMININE) / ki jo je kupila @word-agrees-with(kupil,muzej)
    nested-clauses.3:
      say: X [ ali=QUESTION ] | V veš=know+you , | L2 ali=whether | V2 so=be | S2 vozniki=driver , | S3 katerih=whose-link:kateri@nested-clauses tovornjaki=truck | V3b so=PAST | T3 včeraj=yesterday | V3 trčili=collide , | T2 še=still [ vedno=still+PART ] | P2 v=in bolnišnici=hospital ?
      clauses: 2=O 3=in-S2
      also: X V , L2 V2 S2 , S3 V3b V3 T3 , T2 P2
      not: katerih > kateri / katerega @relative-word-form / čigavi @word-for-this-sense(katerih,čigavi)
    nested-clauses.4:
      say: C vesel=glad | V sem=be+i , | L2 da=that-clause | V2b je=PAST | S2 poglavje=chapter , | L3 ki=RELATIVE@nested-clauses | O3 ga=it | V3b je=PAST | S3 [ moja=my ] urednica=editor:urednica | V3 imela=consider-regard | C3 za=as:za odvečno=superfluous , | V2 postalo=become | E2 bralcem=reader+DATIVE | C2 najljubše=favorite .
      clauses: 2=O 3=in-S2
      also:
        - C V , L2 V2b S2 , L3 O3 V3b (S3 V3) C3 , (V2 (E2 C2) / E2 V2 C2)
        - V C , L2 V2b S2 , L3 O3 V3b (S3 V3) C3 , V2 (E2 C2)
    nested-clauses.5:
      say: S zdravniki=doctor | V opozarjajo=warn:opozarjati , | L2 da=that-clause | V2 so=be | S2 ljudje=people , | S3 ki=RELATIVE@nested-clauses | M3 premalo=too+little-amount | V3 spijo=sleep , | C2 bolj=more:bolj nagnjeni=prone | M2 k=to okužbam=infection .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 V2 (S2 , S3 (M3 V3) , C2 M2 / (M2 C2) S2 , S3 (M3 V3))
        - S V , L2 V2 S2 , S3 (M3 V3) , M2 C2
    the-aside.1:
      say: S odločitev=decision | Vb je=PAST | V bila=be+PAST , | X@aside-after-phrase to=this je=be treba=must:treba@extra-information povedati=say:povedati , | Vc sprejeta=accept+PASSIVE>make | M prehitro=too+quickly in=and brez=without [ vsakega=every>any ] posvetovanja=consultation .
      also:
        - S Vb , X , V Vc M / S , X , Vb V Vc M / S Vb V Vc , X , M / S Vb V Vc M , X
        - odločitev je bila, treba je povedati, sprejeta prehitro in brez vsakega posvetovanja.
        - X , S Vb V Vc M
        - treba je povedati, odločitev je bila sprejeta prehitro in brez vsakega posvetovanja.
        - odločitev je bila, to je treba povedati, sprejeta brez vsakega posvetovanja in prehitro.
        - odločitev, treba je povedati, je bila sprejeta prehitro in brez vsakega posvetovanja.
      not: treba povedati > treba pove / treba povedal @verb-form-after(treba,INFINITIVE) / treba za povedati @word-not-needed(za)
    the-aside.2:
      say: S [ moj=my ] starejši_brat=older-brother , | S2 ki=RELATIVE , | X2@aside-after-phrase mimogrede=incidentally@extra-information , | V2 sovraži=abhor | O2 dolge=long govore=speech , | Vb je=PAST | V govoril=speak | T skoraj=almost dve=two uri=hour+DUAL .
      clauses: 2=in-S
      also: S , S2 (, X2 , (V2 O2) / O2 , X2 , V2) , Vb (V T)
      not: je govoril > govoril je @clitic-second / govoril @word-needed(je) / on je govoril @word-not-needed(on)
    the-aside.3:
      say: S gorska=mountain:gorski cesta=road | V je=be , | L2 kot=as@extra-information | X2 se=REFLEXIVE | X2b@adverb-before-verb verjetno=probably | V2 spomnite=remember+you+POLITE , | T pozimi=in+winter:pozimi | C pregovorno=notoriously:pregovorno zahrbtna=treacherous .
      also:
        - S , L2 X2 X2b V2 , V (T C) / L2 X2 X2b V2 , V S (T C) / S V (T C) , L2 X2 X2b V2 / S V T , L2 X2 X2b V2 , C / S V , L2 X2 X2b V2 , C T
        - T V S , L2 X2 X2b V2 , C / L2 X2 X2b V2 , V T S C / T V , L2 X2 X2b V2 , S C
      not: kot se verjetno spomnite > kako se verjetno spomnite @word-for-this-sense(kot,kako) / kot verjetno spomnite se @clitic-second / kot verjetno spomnite @reflexive-verb(se)
    the-aside.4:
      say: S njena=her podobnost=resemblance z=with mamo=mother | V je=be , | X@aside-after-phrase [ in=and ] ne=not pretiravam=exaggerate+i@extra-information , | C naravnost=really:naravnost srhljiva=uncanny .
      also: S , X , V C / S V C , X
    the-aside.5:
      say: S najina=our:najin metoda=method , | L2 če=if@extra-information | R2 ji=it:ona+DATIVE | X2 [ sploh=even:sploh ] | X2b lahko=can:lahko | V2 rečemo=say+we>call-name | C2 metoda=method , | Vb je=PAST | V bila=be+PAST | T sprva=at-first | C precej=rather neurejena=haphazard .
      clauses: 2=in-S
      also:
        - S , L2 R2 (X2 X2b) V2 C2 , Vb (V T) C / T Vb V S , L2 R2 (X2 X2b) V2 C2 , C / S Vb V T C , L2 R2 (X2 X2b) V2 C2 / S Vb V , L2 R2 X2 X2b V2 C2 , T C
        - S Vb , L2 R2 (X2 X2b) V2 C2 , V T C / T Vb V S C , L2 R2 (X2 X2b) V2 C2 / S Vb V T , L2 R2 (X2 X2b) V2 C2 , C
    story.1:
      say: S Leo=leo | X se=REFLEXIVE | Vb je=PAST | V bal=fear-verb , | L2 da=that-clause | R2 mu=he+DATIVE | V2b bodo=FUTURE | S2 prijatelji=friend , | S3 ki=RELATIVE | V3b so=PAST | V3 navdihnili=inspire | O3 njegove=his like=character-story , | V2 zamerili=resent | O2 svoje=their:svoj portrete=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S roman=novel , | X@aside-after-phrase treba=must:treba je=be priznati=admit , | Vb je=PAST | M podrobno=in-detail | V opisoval=describe | O vse=all njihove=their posebnosti=idiosyncrasy .
    story.3:
      say: M na=to:na njegovo=his grozo=dismay>consternation | O ga=he | Vb je=PAST | S gospa_Novak=ms-novak , model=model-original za=for njegovo=his ošabno=haughty kraljico=queen , | V prosila=ask-request | Ob za=for srečanje=meeting:srečanje>see .
    story.4:
      say: V mislim=think+i , | L2 da=that-clause | V2 je=be | S2 kraljica=queen , | L3 ki=RELATIVE | O3 jo=she | V3 imajo=consider-regard>call-name | S3 vsi=everyone | C3 za=as:za težavno=difficult:težaven , | C2 vaš=your:vaš edini=sole razumni=sensible lik=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T nato=then:nato | R mu=he+DATIVE | Vb je=PAST | M brez=without besede=word očitka=reproach | V izročila=hand-verb+she | O seznam=list štiridesetih=forty pravopisnih=spelling:pravopisen napak=mistake .
  questions:
    - Kaj je gospa Novak menila o kraljici? | Da je razumna. | Da je kruta. | Da je dolgočasna.
    - Kaj je dala Leu? | Seznam napak. | Pismo svojega odvetnika. | Knjigo v podpis.

near-misses:
  title: Za las
  patterns:
    deciding-factor:
      name: Kaj je bilo odločilno
      shape:
        - če ne bi bilo S , bi S V+l
        - brez M bi V+l O
      notes: were-it-not-with(če_ne_bi_bilo) negation-case(GENITIVE) word-never-changes(bilo)
      forms:
        - subvencija → če ne bi bilo subvencije
        - nasvet → če ne bi bilo nasveta
    on-the-verge:
      name: Ko se kaj skoraj že zgodi
      shape:
        - S je na robu C
        - S je tik pred tem , da V O
      notes: on-the-verge-with(na_robu) on-the-verge-with(tik_pred_tem) preposition-takes-case(na_robu,GENITIVE)
  sentences:
    deciding-factor.1:
      say: L2 če=if | V2b ne=not bi=CONDITIONAL | V2 bilo=be+PARTICIPLE@were-it-not-with(če_ne_bi_bilo) | S2 letne=annual subvencije=subsidy@negation-case(GENITIVE) , | Vb bi=CONDITIONAL | X se=REFLEXIVE | S gledališče=theater | T@time-before-verb [ že=already ] zdavnaj=long-ago | V zaprlo=close .
      also:
        - S Vb X (T V) , L2 V2b V2 S2 / L2 (V2b V2 S2 / S2 V2b V2) , Vb X S (T V)
        - L2 V2b V2 S2 , Vb X T (S V) / S Vb X , L2 V2b V2 S2 , T V / T Vb X (S V) , L2 V2b V2 S2
      not: bilo letne subvencije > bila letne subvencije @word-never-changes(bilo) / bilo letno subvencijo @negation-case(GENITIVE) / bilo za letne subvencije @word-not-needed(za)
    deciding-factor.2:
      say: L2 če=if | V2b ne=not bi=CONDITIONAL | V2 bilo=be+PARTICIPLE@were-it-not-with(če_ne_bi_bilo) | S2 vašega=your:vaš modrega=wise nasveta=counsel , | Vb bi=CONDITIONAL | O tisto=that pogodbo=contract | V podpisala=sign+i .
      also:
        - L2 V2b V2 S2 , Vb V O / (O Vb V / V Vb O) , L2 V2b V2 S2
        - L2 S2 V2b V2 , Vb (V O)
      not: ne bi bilo > ne bi bil @word-never-changes(bilo) / ni bilo @were-it-not-with(če_ne_bi_bilo) / ne bi bilo za @word-not-needed(za)
    deciding-factor.3:
      say: L2 če=if | V2b ne=not bi=CONDITIONAL | V2 bilo=be+PARTICIPLE@were-it-not-with(če_ne_bi_bilo) | S2 vsakodnevnega=daily garanja=drudgery s=with pomivanjem=wash:pomivanje posode=dishes , | Vb bi=CONDITIONAL | V bila=be+PARTICIPLE | S moja=my služba=job | C popolna=perfect .
      also: L2 V2b V2 S2 , Vb S V C / S Vb V C , L2 V2b V2 S2
    deciding-factor.4:
      say: M brez=without@were-it-not-with(brez) izjemne=remarkable okretnosti=agility naše=our vratarke=goalkeeper:vratarka | Vb bi=CONDITIONAL | V izgubile=lose-game+we | O finale=final-match .
      also:
        - M Vb O V / O Vb (M V) / V Vb O M
        - O Vb V M / V Vb M O
      not: bi izgubile > bi izgubimo / bi izgubiti @verb-form-after(bi,PARTICIPLE) / izgubile bi @clitic-second
    deciding-factor.5:
      say: L2 če=if | V2b ne=not bi=CONDITIONAL | V2 bilo=be+PARTICIPLE@were-it-not-with(če_ne_bi_bilo) | S2 njegove=his plahosti=timidity , | Vb bi=CONDITIONAL | S vsi=everyone | V vedeli=know | O za=about:za njegovo=his nadarjenost=aptitude za=for glasbo=music .
      also:
        - (S Vb V O / O Vb (V S)) , L2 V2b V2 S2 / L2 V2b V2 S2 , Vb O (V S)
        - L2 V2b V2 S2 , Vb S O V
    on-the-verge.1:
      say: S podjetje=company | Vb je=PAST | V bilo=be+PAST | C na=on robu=verge@on-the-verge-with(na_robu) propada=collapse-noun , | L2 ko=when-link | V2b je=PAST | S2 [ neka=some:neki ] dobrotnica=philanthropist:dobrotnica | V2 plačala=pay | O2 njegove=its dolgove=debt .
      also:
        - S Vb V C , L2 V2b O2 V2 S2 / L2 V2b (S2 V2 O2 / O2 V2 S2) , Vb (V S) C
        - C Vb V S , L2 V2b (S2 V2 O2 / O2 V2 S2)
      not: robu propada > rob propada @location-case(LOCATIVE) / robu propad @preposition-takes-case(na_robu,GENITIVE) / robu od propada @word-not-needed(od)
    on-the-verge.2:
      say: P v=in teh=this rekah=river | Vb je=PAST | T nekoč=formerly | V mrgolelo=teem@verb-takes-case(mrgoleti,GENITIVE) | O rib=fish , | S2 ki=RELATIVE | V2 so=be | T2 zdaj=now | C2 na=on robu=verge@on-the-verge-with(na_robu) izumrtja=extinction .
      clauses: 2=in-O
      also:
        - T Vb P V O , S2 V2 T2 C2
        - T Vb V P O , S2 V2 T2 C2 / O , S2 V2 T2 C2 , Vb (T P) V
    on-the-verge.3:
      say: V bila=be+PAST | Vb sem=PAST+i | C tik=just:tik>verge@on-the-verge-with(tik_pred_tem) pred=before>verge tem=this , | L2 da=that-clause | V2 okaram=rebuke+i | O2 [ svojega=my:svoj ] pomočnika=assistant , | L3 ko=when-link | V3b sem=PAST+i | V3 opazila=notice | O3 lastno=own napako=mistake .
      clauses: 2=in-C
      also:
        - C Vb V , L2 V2 O2 , L3 V3b V3 O3 / V Vb C , L2 O2 V2 , L3 V3b V3 O3 / L3 V3b V3 O3 , Vb V C , L2 V2 O2
        - L3 V3b V3 O3 , Vb V C , L2 O2 V2
      not: tem , da okaram > to , da okaram @preposition-takes-case(pred,INSTRUMENTAL) / tem , da okarati @verb-agrees / tem , ki okaram @word-for-this-sense(da,ki)
    on-the-verge.4:
      say: T po=after letih=year ugibanj=conjecture | V so=be | S znanstveniki=scientist | C tik=just:tik>verge@on-the-verge-with(tik_pred_tem) pred=before>verge tem=this , | L2 da=that-clause | V2 razvozlajo=unravel | O2 skrivnost=mystery .
      clauses: 2=in-C
      also:
        - (T V S / S V T) C , L2 (V2 O2)
        - S V C , L2 T (V2 O2)
    on-the-verge.5:
      say: M zaradi=because-of>by novice=news | Vb je=PAST | V bila=be+PAST+she | C tako=so-degree vzhičena=elated:vzhičen , | L2 da=that-clause | V2b je=PAST | V2 bila=be+PAST+she | C2 na=on robu=verge@on-the-verge-with(na_robu) solz=tear .
      also: (V Vb (C M) / C Vb V M) , L2 V2b V2 C2
      not: na robu solz > v robu solz @fixed-expression(na_robu) / na robu solzah @preposition-takes-case(na_robu,GENITIVE) / na rob solz @location-case(LOCATIVE)
    story.1:
      say: S Tom=tom | Vb je=PAST | V bil=be+PAST | C tik_pred_tem=about-to>verge , | L2 da=that-clause | V2 zaspi=fall-asleep , | L3 ko=when-link | V3b je=PAST | S3 njegov=his pes=dog | V3 začel=begin | M3 histerično=hysterically | V3c lajati=bark .
      clauses: 2=in-C
    story.2:
      say: L2 ker=because | O2 živali=animal | V2b ni=not+PAST | V2 mogel=can>unable | V2c pomiriti=calm-verb , | O ji=it:ona+DATIVE | Vb je=PAST | M nerad=reluctantly | V@verb-after-clitics sledil=follow+he | P do=to:do restavracije=restaurant .
    story.3:
      say: P v=in kuhinji=kitchen | Vb je=PAST | V bila=be+PAST | S osmojena=singe brisača=towel na=on vročem=hot štedilniku=stove | C tik_pred_tem=about-to , | L2 da=that-clause | X2 se=REFLEXIVE | V2 vname=catch-fire .
      clauses: 2=in-C
    story.4:
      say: L2 če=if | V2b ne=not bi=CONDITIONAL | V2 bilo=be+PARTICIPLE | S2 njegovega=his junaškega=heroic psa=dog , | Vb bi=CONDITIONAL | S Tom=tom | V izgubil=lose | O vse=everything .
    story.5:
      say: S junak=hero-brave | L pa=however:pa+CONTRAST | Vb je=PAST | O štedilnik=stove | V prezrl=ignore | L2 in=and | M2@manner-before-verb hrepeneče=wistfully | V2 zrl=gaze | O2 v=into hladilnik=refrigerator .
      clauses: 2=main
  questions:
    - Kaj bi se skoraj vnelo? | Brisača. | Zavesa. | Jedilni list.
    - Kaj je psa v resnici zanimalo? | Hladilnik. | Dim. | Mačka zunaj.

economy:
  title: Jedrnatost
  patterns:
    leaving-out-repeats:
      name: Izpuščanje ponovitev
      shape:
        - S V O , S pa O
        - R V O , R pa O
      notes: repeat-left-out particle-second(pa) parallel-halves
    former-and-latter:
      name: Sklicevanje po vrsti
      shape:
        - prvi V C , drugi pa C
        - S in S V O oziroma O
      notes: former-latter-with(prvi,slednji) respectively-with(oziroma) adjective-agrees
      forms:
        - prvi, prva, prvo
        - slednji, slednja, slednje
  sentences:
    leaving-out-repeats.1:
      say: S nekateri=some:nekateri [ ljudje=people ] | V najdejo=find | O srečo=happiness | P v=in spontanosti=spontaneity , | S2 drugi=other | L2 [ pa=and:pa+CONTRAST@repeat-left-out ] | P2 v=in skrbno=carefully:skrbno načrtovani=plan-verb:načrtovati rutini=routine .
      clauses: 2=main
      also: (S O) V P , S2 L2 P2 / S P V O , S2 L2 P2
      not: drugi pa v > drugi pa @word-needed(v) / druge pa v @subject-case(NOMINATIVE) / drugi ampak v @word-for-this-sense(pa,ampak)
    leaving-out-repeats.2:
      say: S [ moja=my ] mlajša_sestra=younger-sister | V ima=have | O smisel=knack | Ob za=for znanost=science , | S2 jaz=i | L2 pa=and:pa+CONTRAST@repeat-left-out | O2 za=for kuhanje=cooking .
      clauses: 2=main
      not: jaz pa za > mene pa za @subject-case(NOMINATIVE) / jaz ampak za @word-for-this-sense(pa,ampak) / jaz za pa @particle-second(pa)
    leaving-out-repeats.3:
      say: S prvi=first kritik=critic | Vb je=PAST | O roman=novel | V označil=call-name:označiti | C za=as:za liričnega=lyrical , | S2 drugi=second | C2 za=as:za sentimentalnega=sentimental , | S3 tretji=third | L3 [ pa=and:pa+CONTRAST@repeat-left-out ] | C3 za=as:za dolgočasnega=tedious .
      clauses: 2=main 3=main
      also: (S Vb V O / O Vb S V) C , S2 C2 , S3 L3 C3
    leaving-out-repeats.4:
      say: R predstavitvi=presentation | Vb sva=PAST+we+DUAL | V namenili=allot | O dve=two uri=hour+DUAL , | R2 vprašanjem=question | L2 pa=and:pa+CONTRAST@repeat-left-out | O2 le=only:le deset=ten minut=minute .
      clauses: 2=main
      also:
        - (O Vb V R / V Vb O R) , (R2 L2 O2 / O2 L2 R2)
        - V Vb R O , R2 L2 O2 / R Vb V O , O2 L2 R2
        - predstavitvi sva namenili dve uri, ampak vprašanjem le deset minut.
      not: vprašanjem pa > vprašanja pa / vprašanji pa @verb-takes-case(nameniti,DATIVE) / vprašanjem ampak @word-for-this-sense(pa,ampak)
    leaving-out-repeats.5:
      say: X lahko=can:lahko | Vb bi=CONDITIONAL | V hlinila=feign+she | O bolezen=illness , | L2 da=so-that | V2b bi=CONDITIONAL | X2 se=REFLEXIVE | V2 izognila=avoid:izogniti_se | O2 sestanku=meeting , | L3 a=but:a | O3 [ tega=this@stand-in-word(tega) ] | V3b ni=not+PAST | V3 hotela=want+she>choose+she .
      clauses: 3=main
      also:
        - (X Vb V O , L2 V2b X2 (V2 O2) / L2 V2b X2 (V2 O2) , Vb X V O) , L3 (O3 V3b V3 / V3b V3 O3)
        - (O Vb X V / X Vb O V) , L2 V2b X2 (V2 O2) , L3 O3 V3b V3
    former-and-latter.1:
      say: V imam=have+i | O mačko=cat in=and psa=dog ; | S2 prva=former-first@former-latter-with(prva,drugi) | V2 je=be | C2 lena=lazy , | S3 drugi=second>latter | L3 [ pa=and:pa+CONTRAST ] | C3 živahen=energetic .
      clauses: 2=main 3=main
      not: prva > prvi / prvo @word-agrees-with(prva,mačka) / nekdanja @word-for-this-sense(prva,nekdanja)
    former-and-latter.2:
      say: S glavna=main stavba=building in=and prizidek=annex | V imata=have+DUAL | O dvajset=twenty oziroma=respectively:oziroma@respectively-with(oziroma) dvanajst=twelve sob=room .
      also: glavna stavba in prizidek imata dvajset sob oziroma dvanajst.
      not: imata dvajset oziroma dvanajst > imajo dvajset oziroma dvanajst @dual-for-two / imata dvajset dvanajst oziroma / imata oziroma dvajset dvanajst @respectively-with(oziroma)
    former-and-latter.3:
      say: L2 če=if | V2 moram=must+i | V2b izbirati=choose:izbirati | O2 med=between laskanjem=flattery in=and iskreno=candid kritiko=criticism , | V imam=prefer+PART+i | M raje=prefer | O slednjo=latter@word-agrees-with(slednjo,kritika) .
      also:
        - L2 V2 V2b O2 , M V O
        - (V M O / M V O / O V M) , L2 V2 V2b O2 / L2 V2 V2b O2 , V O M / L2 V2 O2 V2b , (V M) O
    former-and-latter.4:
      say: S njuna=their:njun sin=son in=and hčerka=daughter | V študirata=study+DUAL | O zoologijo=zoology oziroma=respectively:oziroma@respectively-with(oziroma) antropologijo=anthropology .
      also: njuna hčerka in sin študirata antropologijo oziroma zoologijo.
    former-and-latter.5:
      say: V razmišljali=consider | Vb smo=PAST+we | O tako=both:tako_kot o=about lesu=wood kot=as>and [ o=about ] jeklu=steel , | L2 a=but:a | S2 le=only:le slednje=latter@word-agrees-with(slednje,jeklo) | V2b je=PAST | V2 bilo=be+PAST | C2 dovolj=sufficiently trpežno=durable .
      clauses: 2=main
      also:
        - V Vb O , L2 (V2b (V2 S2) C2 / C2 V2b V2 S2 / V2b V2 C2 S2)
        - O Vb V , L2 S2 V2b V2 C2
      not: slednje > slednji / slednja @word-agrees-with(slednje,jeklo) / poznejše @word-for-this-sense(slednje,poznejše)
    story.1:
      say: S Tom=tom in=and Omar=omar | Vb sta=PAST+DUAL | X se=REFLEXIVE | V prijavila=register>take-part | O na=to:na tekmovanje=contest v=in kuhanju=cooking juhe=soup , | S2 prvi=former-first | M2@manner-after-subject samozavestno=confidently , | S3 drugi=second>latter | L3 pa=and:pa+CONTRAST | M3@manner-after-subject pomotoma=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | Vb je=PAST | V prinesel=bring | O zavidljivo=formidable zbirko=collection redkih=rare začimb=spice , | S2 Omar=omar | L2 pa=and:pa+CONTRAST | O2 eno=one samo=sole:sam čebulo=onion .
      clauses: 2=main
    story.3:
      say: M na=to:na začudenje=amazement vseh=everyone | Vb sta=PAST+DUAL | X se=REFLEXIVE | S kuhar=cook-noun in=and učitelj=teacher | V uvrstila=finish-rank | P na=on drugo=second oziroma=respectively:oziroma prvo=first mesto=place:mesto .
    story.4:
      say: S Omar=omar | Vb je=PAST | C zgrožen=aghast | V odkril=discover , | L2 da=that-clause | V2b je=PAST | R2 sodnikom=judge-contest | V2 odnesel=carry:odnesti+he | O2 Tomov=tom+POSSESSIVE rezervni=spare lonec=pot .
      clauses: 2=O
    story.5:
      say: S Tom=tom | Vb je=PAST | O poraz=lose-game:poraz proti=against samemu=self sebi=self:sebe | M velikodušno=magnanimous | V sprejel=accept , | L2 zato=so | V2b je=PAST | S2 sam=self>he | V2 obdržal=keep | O2 medaljo=medal , | S3 Omar=omar | L3 pa=and:pa+CONTRAST | O3 rože=flower .
      clauses: 2=main 3=main
  questions:
    - Zakaj je Omar zmagal? | Pomotoma je postregel Tomovo juho. | Uporabil je redke začimbe. | Sodniki so oboževali čebulo.
    - Kaj je Omar obdržal? | Rože. | Medaljo. | Lonec.

the-last-word:
  title: Zadnja beseda
  patterns:
    conceding-then-returning:
      name: Ko nekaj priznamo in se vrnemo k svojemu
      shape:
        - S je resda C , vendar V O
        - res je , da S V , vendar S V
      notes: concede-return-with(resda,vendar) concede-return-with(res_je,vendar) clitic-second
    all-the-more:
      name: Razlog, zaradi katerega kaj velja še bolj
      shape: S V toliko bolj C , ker S V
      notes: all-the-more-with(toliko_bolj) word-for-this-sense(bolj,več) reason-with(ker)
  sentences:
    conceding-then-returning.1:
      say: S metoda=method | V je=be | X resda=admittedly@concede-return-with(resda,vendar) | C zastarela=outmoded , | L2 vendar=but:vendar | T2 še_vedno=still | V2 deluje=work-function+it | M2 bolje=well+COMPARATIVE kot=than katera_koli=any druga=other .
      clauses: 2=main
      also:
        - (S V X / X V S) C , L2 (T2 V2) M2
        - (S V X / X V S) C , L2 T2 M2 V2
      not: vendar > temveč @word-for-this-sense(vendar,temveč) / kljub @word-for-this-sense(vendar,kljub) / razen @concede-return-with(resda,vendar)
    conceding-then-returning.2:
      say: C res=true:res@concede-return-with(res_je,vendar) | V je=be , | L2 da=that-clause | X2 lahko=can:lahko | O2 veliko=many nalog=task | V2 avtomatiziramo=automate+we , | L3 vendar=but:vendar | S3 človeška=human presoja=judgment | V3 ostaja=remain:ostajati | C3 ključna=paramount .
      clauses: 2=S 3=main
      also: C V , L2 (X2 (O2 V2) / O2 X2 V2) , L3 ((S3 V3) C3 / C3 V3 S3)
      not: res je , da > res je , ki @word-for-this-sense(da,ki) / resen je , da @word-for-this-sense(res,resen) / res so , da @impersonal-no-subject
    conceding-then-returning.3:
      say: X morda=perhaps>may@concede-return-with(morda,vendar) | V je=be+he | Xb [ res=really ] | C samotar=recluse , | L2 vendar=but:vendar | R2 sosedu=neighbor | T2 [ še=yet ] nikoli=never | V2b ni=not+PAST | V2 odrekel=refuse:odreči+he | O2 pomoči=help-noun>help .
      clauses: 2=main
      also:
        - X V Xb C , L2 ((T2 V2b) (R2 V2 O2) / R2 V2b T2 V2 O2)
        - X V Xb C , L2 (R2 O2 T2 V2b V2 / O2 R2 T2 V2b V2)
    conceding-then-returning.4:
      say: V priznavam=concede+i@concede-return-with(priznavam,vendar) , | L2 da=that-clause | V2b si=PAST+you | V2 bil=be+PAST | C2 utrujen=tired , | L3 vendar=but:vendar | S3 to=that:ta | V3 ne=not opravičuje=excuse-verb | O3 tvojih=your zaničljivih=disparaging pripomb=remark .
      clauses: 2=O 3=main
      also: V , L2 V2b V2 C2 , L3 (S3 O3) V3
      not: vendar to ne > temveč to ne @word-for-this-sense(vendar,temveč) / vendar to ni @negation-with(ne) / kljub to ne @word-for-this-sense(vendar,kljub)
    conceding-then-returning.5:
      say: X seveda=of-course@concede-return-with(seveda,vendar) | Vb sva=PAST+we+DUAL | V imela=have | O [ svoje=our:svoj ] pomisleke=qualm , | L2 vendar=but:vendar | V2 ostaja=remain:ostajati | S2 dejstvo=fact , | L3 da=that-clause | V3b je=PAST | S3 načrt=plan | V3 uspel=succeed .
      clauses: 2=main 3=in-S2
      also:
        - (X Vb V O / O Vb X V / V Vb X O) , L2 (V2 S2) , L3 V3b S3 V3
        - X Vb O V , L2 (V2 S2) , L3 V3b S3 V3
    all-the-more.1:
      say: S njen=her uspeh=success | V je=be | C toliko=all-the-more@all-the-more-with(toliko_bolj) bolj=more:bolj izjemen=remarkable , | L2 ker=because | V2b ni=not+PAST | V2 imela=have+she | O2 nikogar=nobody , | O3 po=after katerem=RELATIVE | V3b bi=CONDITIONAL | X3 se=REFLEXIVE | V3@verb-after-clitics zgledovala=emulate .
      clauses: 3=in-O2
      also:
        - L2 V2b V2 O2 , O3 V3b X3 V3 , V S C
        - C V S , L2 V2b V2 O2 , O3 V3b X3 V3
      not: toliko bolj > toliko več @word-for-this-sense(bolj,več) / bolj toliko / koliko bolj @fixed-expression(toliko_bolj)
    all-the-more.2:
      say: S tišina=silence | Vb je=PAST | V bila=be+PAST | C toliko=all-the-more@all-the-more-with(toliko_bolj) bolj=more:bolj tesnobna=unnerving , | L2 ker=because | V2b je=PAST | V2 bila=be+PAST | S2 hiša=house | C2 polna=full otrok=child .
      also:
        - S Vb V C , L2 V2b S2 V2 C2 / L2 V2b (V2 S2) C2 , Vb (V S) C
        - C Vb V S , L2 V2b (V2 S2) C2
      not: bolj tesnobna , ker > več tesnobna , ker @word-for-this-sense(bolj,več) / bolj tesnoben , ker @adjective-agrees / bolj tesnobna , zaradi @word-for-this-sense(ker,zaradi)
    all-the-more.3:
      say: O@topic-first vaš=your:vaš obisk=visit-noun | V cenim=value-verb+i | M toliko=all-the-more@all-the-more-with(toliko_bolj) bolj=more:bolj , | L2 ker=because | V2 ste=be+you+POLITE | C2 tako=so-degree zaposleni=busy .
      also: (O V M) , L2 V2 C2 / L2 V2 C2 , (O V M)
    all-the-more.4:
      say: S napaka=mistake | V je=be | C toliko=all-the-more@all-the-more-with(toliko_bolj) bolj=more:bolj ironična=ironic , | L2 ker=because | X2 se=REFLEXIVE | V2 pojavi=appear+it | P2 v=in knjigi=book o=about natančnosti=accuracy .
      also:
        - L2 X2 V2 P2 , V S C
        - ker se napaka pojavi v knjigi o natančnosti, je toliko bolj ironična.
        - C V S , L2 X2 V2 P2
    all-the-more.5:
      say: O@topic-first to=this knjižnico=library | V potrebujemo=need+we | M toliko=all-the-more@all-the-more-with(toliko_bolj) bolj=more:bolj , | L2 ker=because | P2 v=in bližini=vicinity | V2 ni=be+not>exist+not | S2@new-subject-last [ nobene=none ] druge=other .
      also: (O V M) , L2 (P2 V2 S2 / V2 S2 P2 / S2 (V2 P2)) / L2 (P2 V2 S2 / V2 S2 P2) , (O V M)
      not: toliko bolj > toliko več @word-for-this-sense(bolj,več) / toliko zelo / bolj toliko @fixed-expression(toliko_bolj)
    story.1:
      say: T deset=ten let=year po=after prihodu=arrive:prihod v=into mesto=town | Vb je=PAST | S Mia=mia | V povabila=invite | O vse=all svoje=her:svoj prijatelje=friend | P na=to:na večerjo=dinner .
    story.2:
      say: X resda=admittedly | Vb ste=PAST+you-plural | O me=i | V morali=must | T pogosto=often | Vc čakati=wait , | L2 a=but:a | T2 nocoj=tonight | V2b sem=PAST+i | V2 prišla=arrive:priti | C2 prva=first .
      clauses: 2=main
    story.3:
      say: S vaše=your:vaš prijateljstvo=friendship | V je=be | C toliko_bolj=all-the-more dragoceno=precious , | L2 ker=because | V2b sem=PAST+i | V2 prišla=come | P2 sem=here:sem | C2 kot=as tujka=stranger:tujka .
    story.4:
      say: M po=by:po tihem=tacit dogovoru=agreement:dogovor | Vb ni=not+PAST | S nihče=nobody | V omenil=mention , | L2 da=that-clause | R2 ji=she+DATIVE>her | V2b je=PAST | S2 Leo=leo | V2 nastavil=set-clock | O2 uro=watch-noun | M2 za=for eno=one uro=hour naprej=ahead .
      clauses: 2=O
    story.5:
      say: X morda=perhaps>may | V niste=be+not+you+POLITE | T vedno=always | C točni=punctual , | Xb draga=dear Mia=mia , | L2 a=but:a | T2 vedno=always | O2 vas=you:vi+POLITE | V2b je=PAST | V2 bilo=be+PAST | C2 vredno=worth | V2c počakati=wait:počakati>wait-noun .
      clauses: 2=main
  questions:
    - Kaj je Mia praznovala? | Deset let v mestu. | Rojstni dan. | Odprtje novega studia.
    - Zakaj je prišla prva? | Leo ji je prestavil uro. | Vzela je taksi. | Drugi so se izgubili.
