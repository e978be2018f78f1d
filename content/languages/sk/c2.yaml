understatement:
  title: Mierne povedané
  patterns:
    double-negative:
      name: Súhlas vyjadrený popretím opaku
      shape:
        - S nie je ne+C
        - S nie je bez …
      notes: double-negative understatement-with(nie_je_nemožné)
      forms:
        - možný → nemožný → nie je nemožný
        - cítim → necítim
    dry-irony:
      name: Suchá irónia
      shape:
        - S nie je práve C
        - S je sotva C
        - S je všetko , len nie C
      notes: understatement-with(nie_práve) understatement-with(sotva) fixed-pair(všetko,len_nie)
  sentences:
    double-negative.1:
      say: V nie=not je=be | C nezvyčajné=unusual@double-negative , | L2 že=that-clause | S2 ceny=price+PLURAL | T2 v=at:v tomto=this ročnom=year:ročný období=time:obdobie | V2 kolíšu=fluctuate .
      clauses: 2=S
      also:
        - V C , L2 (S2 T2 V2) / T2 V C , L2 (S2 V2) / V T2 C , L2 S2 V2 / L2 S2 (T2 V2) , V C
        - V C , L2 S2 T2 V2
      not: nie je nezvyčajné > nie je nezvyčajný / nie je nezvyčajná @form-needed(NEUTER) / nie nezvyčajné @word-needed(je)
    double-negative.2:
      say: S váš=your:váš návrh=proposal | V nie=not je=be | C bez=without@double-negative predností=merit+PLURAL , | L2 ale=but | V2 potrebuje=need+it | O2 realistickejší=realistic+COMPARATIVE rozpočet=budget .
      clauses: 2=main
      not: predností > prednosť / prednosťami / prednostiam @preposition-takes-case(bez,GENITIVE)
    double-negative.3:
      say: S zmierenie=reconciliation medzi=between oboma=both>two rodinami=family+PLURAL | V nie=not je=be | C nemožné=impossible@double-negative | T@focus-last ani=even:ani teraz=now .
      also:
        - S (T V) C / T (V (S C) / S V C)
        - S T C V
      not: nie je nemožné > je nemožné @negative-concord(ani) / nie je nemožný / nie je nemožná @adjective-agrees
    double-negative.4:
      say: V nemôžem=not+can+i | Vb povedať=say , | L2 že=that-clause | V2 necítim=not+feel+i@double-negative | O2 [ žiadnu=none ] nostalgiu=nostalgia | O2b za=for:za študentskými=student:študentský rokmi=year+PLURAL .
      clauses: 2=O
      also:
        - V Vb , L2 (O2b V2) O2
        - V Vb , L2 (O2 O2b V2 / O2b O2 V2)
    double-negative.5:
      say: S riziká=risk+PLURAL takej=such namáhavej=arduous cesty=journey+GENITIVE | E nám=we+DATIVE | V nie=not sú=be | C neznáme=unaware:neznámy@double-negative .
      also:
        - nie sú nám neznáme riziká takej namáhavej cesty.
        - S E C V / E S V C
        - nie sú nám riziká takej namáhavej cesty neznáme.
    dry-irony.1:
      say: S stratiť=lose+INFINITIVE tri=three dáždniky=umbrella+PLURAL za=in:za [ jeden=one ] týždeň=week | V je=be | X sotva=hardly-ironic@understatement-with(sotva) | C dôkazom=proof+INSTRUMENTAL neomylnej=infallible pamäti=memory+GENITIVE .
      also:
        - S X V C
        - stratiť za jeden týždeň tri dáždniky je sotva dôkazom neomylnej pamäti.
        - stratiť za jeden týždeň tri dáždniky sotva je dôkazom neomylnej pamäti.
        - za jeden týždeň stratiť tri dáždniky je sotva dôkazom neomylnej pamäti.
      not: je sotva > nie je sotva @word-not-needed(nie) / sú sotva / byť sotva @verb-agrees
    dry-irony.2:
      say: S náš=our hotel=hotel medzi=between letiskom=airport a=and diaľnicou=highway | V bol=be | C všetko=everything>anything-but , len=only>anything-but@understatement-with(len_nie) nie=not>anything-but pokojný=tranquil .
      also:
        - náš hotel medzi diaľnicou a letiskom bol všetko, len nie pokojný.
        - náš hotel medzi letiskom a diaľnicou bol všetko, len pokojný nie.
        - náš hotel medzi letiskom a diaľnicou bol všetko, ale nie pokojný.
      not: len nie > len / nie len / ale @fixed-pair(všetko,len_nie)
    dry-irony.3:
      say: M súdiac_podľa=judging-by tvojej=your správy=message , | S stručnosť=brevity | V nie=not je=be | X práve=exactly:práve@understatement-with(nie_práve) | C tvojou=your najsilnejšou=great-degree:silný+SUPERLATIVE stránkou=strong-point:silná_stránka .
      also: M , V S X C / M , S X V C / S V X C , M / S , M , V X C
    dry-irony.4:
      say: S dve=two mrkvy=carrot+PLURAL a=and studený=cold zemiak=potato | V nie=not sú=be | X práve=exactly:práve>hardly-ironic@understatement-with(nie_práve) | C honosná=opulent večera=dinner .
      also:
        - studený zemiak a dve mrkvy nie sú práve honosná večera.
        - S X V C
      not: nie sú práve > nie práve @word-needed(sú) / nie sú pravý / nie sú právo @understatement-with(nie_práve)
    dry-irony.5:
      say: S jej=her vysvetlenie=explanation plné=full odborného=technical:odborný žargónu=jargon | V bolo=be | R pre=for>to začiatočníka=beginner | C všetko=everything>anything-but , len=only>anything-but@understatement-with(len_nie) nie=not>anything-but užitočné=helpful .
      also:
        - S V C R / R V S C
        - jej vysvetlenie plné odborného žargónu bolo pre začiatočníka všetko, len užitočné nie.
    story.1:
      say: T po=after hodinách=hour+PLURAL mravčej=painstaking:mravčí práce=work-noun | S Omar=omar | V naservíroval=serve:naservírovať | R Sáre=sara+DATIVE | O úplne=completely čiernu=black narodeninovú=birthday:narodeninový tortu=cake .
    story.2:
      say: C@topic-first majstrovské_dielo=masterpiece | S@clitic-second to=it | X práve=exactly:práve>hardly-ironic | V nie=not je=be , | L2 ale=but | S2 stred=middle | V2 nie=not je=be | C2 celkom=entirely bez=without chuti=flavor .
      clauses: 2=main
    story.3:
      say: S rozhorčený=indignant Omar=omar | V skúsil=try | Vb odrezať=cut:odrezať | O kúsok=piece>slice | L2 a=and | S2 nôž=knife | V2b sa=REFLEXIVE | V2 zlomil=break-intransitive .
      clauses: 2=main
    story.4:
      say: T potom=then | V prišiel=arrive | S Tom=tom | M s=with bezchybnou=impeccable tortou=cake , | O2 ktorú=RELATIVE | S2 Sára=sara | V2 objednala=order | T2 týždeň=week vopred=beforehand .
      clauses: 2=in-M
    story.5:
      say: T po=after desiatich=ten rokoch=year+PLURAL manželstva=marriage , | X@aside-after-phrase môj=my drahý=dear , | V nebola=not+be | S táto=this pohroma=calamity | C celkom=wholly nečakaná=unexpected .
  questions:
    - Čo sa stalo, keď Omar skúsil odrezať kúsok torty? | Zlomil sa nôž. | Spadol tanier. | Poranil si prst.
    - Prečo Tom priniesol tortu? | Sára ju objednala. | Omar ho zavolal na pomoc. | Zostala v reštaurácii navyše.

speeches:
  title: Prejavy
  patterns:
    rhetorical-question:
      name: Otázka, ktorá nepotrebuje odpoveď
      shape:
        - kto z nás nikdy ne+V+l ?
        - načo je S ?
        - ako by som mohol V+ť ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Dva protiklady v rovnováhe
      shape:
        - S V T , ale V T
        - S je C , kým S je C
      notes: parallel-halves focus-last
  sentences:
    rhetorical-question.1:
      say: S kto=who@rhetorical-question z=of>among nás=we | T nikdy=never | V nepodľahol=not+succumb | O pokušeniu=temptation+DATIVE | V2@infinitive-first odložiť=postpone | O2 ťažkú=difficult úlohu=task ?
      clauses: 2=in-O
      also: S (T V) O (V2 O2)
      not: nepodľahol > podľahol @negative-concord(nikdy) / nepodľahli / nepodľahnúť @verb-agrees
    rhetorical-question.2:
      say: O čo=what@rhetorical-question | Vb si=REFLEXIVE | Ob@pronoun-early o=about nás=we | V pomyslia=think:pomyslieť_si+FUTURE | S potomkovia=posterity , | L2 ak=if | V2 premrháme=squander+we | O2 všetko=everything , | O3 čo=RELATIVE | V3b sme=AUXILIARY+we | V3@verb-after-clitics zdedili=inherit ?
      clauses: 3=in-O2
      also:
        - O Vb (Ob V S) , L2 V2 O2 , O3 V3b V3 / L2 V2 O2 , O3 V3b V3 , O Vb (Ob V S) / O Vb Ob V S , L2 O2 , O3 V3b V3 , V2
        - O Vb S (Ob V) , L2 O2 , O3 V3b V3 , V2
    rhetorical-question.3:
      say: M načo=why:načo>what+use-benefit@rhetorical-question | V je=be | S veľký=great-degree talent=talent | Mb bez=without vytrvalosti=tenacity | V2@infinitive-first dokončiť=finish | O2 dielo=work-noun:dielo ?
      clauses: 2=in-Mb
      also: M V S Mb O2 V2
      not: vytrvalosti > vytrvalosť / vytrvalosťou / vytrvalý @preposition-takes-case(bez,GENITIVE)
    rhetorical-question.4:
      say: M ako=how@rhetorical-question | Vb by=CONDITIONAL som=AUXILIARY+i | V@verb-after-clitics mohla=can | Vc tolerovať=condone | O také=such bezcitné=callous správanie=behavior | L2 a=and | T2 naďalej=still:naďalej>nevertheless | V2b sa=REFLEXIVE>self | V2@verb-after-clitics nazývať=call-name:nazývať | C2 lekárkou=doctor:lekárka+INSTRUMENTAL ?
      clauses: 2=main
      also:
        - M Vb V (Vc O) L2 (T2 V2b V2 / V2 V2b T2) C2
        - M Vb O V Vc L2 T2 V2b V2 C2
      not: by som mohla > mohla by som @clitic-second / som by mohla @clitic-cluster / by som mohol @form-matches-speaker
    rhetorical-question.5:
      say: X@comment-first naozaj=really@rhetorical-question | V veríte=believe+you-plural , | L2 že=that-clause | S2 čistá=clean voda=water | V2 je=be | C2 len=only tovar=commodity ako=like-similar každý=every>any iný=other ?
      clauses: 2=O
      also: (X V) , L2 (S2 V2) C2
    balanced-opposites.1:
      say: S dôvera=trust-noun | Vb sa=REFLEXIVE | V buduje=build | T@focus-last dlhé=long>many roky=year+PLURAL , | L2 ale=but@parallel-halves | V2 stratí=lose | V2b sa=REFLEXIVE | T2@focus-last za=in:za pár=a-few:pár sekúnd=second-time+PLURAL .
      clauses: 2=main
      also:
        - S Vb (V T) , L2 (V2 V2b T2 / T2 V2b V2)
        - T Vb S V , L2 (V2 V2b T2 / T2 V2b V2)
      not: sa buduje > buduje sa @clitic-second / sa budujú / sa budovať @verb-agrees
    balanced-opposites.2:
      say: S sláva=fame | V je=be | C hlučná=loud:hlučný a=and pominuteľná=ephemeral , | L2 kým=whereas:kým@parallel-halves | S2 pravé=genuine priateľstvo=friendship | V2 [ je=be ] | C2 tiché=quiet a=and trvalé=lasting .
      also:
        - L2 S V C , S2 V2 C2 / S2 V C2 , L2 S V2 C / L2 S2 V C2 , S V2 C
        - sláva je pominuteľná a hlučná, kým pravé priateľstvo je trvalé a tiché.
        - sláva je pominuteľná a hlučná, kým pravé priateľstvo je tiché a trvalé.
        - sláva je hlučná a pominuteľná, kým pravé priateľstvo je trvalé a tiché.
      not: tiché > tichá / tichý / tichí @adjective-agrees
    balanced-opposites.3:
      say: V neprišli=not+come | Vb sme=AUXILIARY+we | Vc oplakávať=lament | O minulosť=past-noun , | L2 ale=but-rather@parallel-halves | V2 pripraviť=prepare:pripraviť_sa | V2b sa=REFLEXIVE | O2 na=for:na budúcnosť=future .
      clauses: 2=main
      also: V Vb (Vc O) , L2 (V2 V2b O2 / V2b V2 O2 / O2 V2b V2)
    balanced-opposites.4:
      say: P@emphasis-first v=in samote=solitude | Vb som=AUXILIARY+i sa=REFLEXIVE | V@verb-after-clitics naučil=learn | Vc rozumieť=understand | O sebe=self+DATIVE | L2 a=and@parallel-halves | P2@emphasis-first v=in spoločnosti=companionship | V2 [ rozumieť=understand ] | O2 druhým=other:druhý+DATIVE .
      clauses: 2=main
      also: P2 Vb V Vc O2 L2 P V2 O / V Vb P Vc O L2 P2 V2 O2 / O Vb V Vc P L2 O2 V2 P2 / V Vb Vc O P L2 V2 O2 P2
    balanced-opposites.5:
      say: M s=with každým=every novým=new priateľom=friend | Vb sa=REFLEXIVE | S naše=our žiale=sorrow+PLURAL | V zmenšujú=diminish | L2 a=and@parallel-halves | S2 [ naše=our ] radosti=joy+PLURAL | V2b [ sa=REFLEXIVE ] | V2 násobia=multiply .
      clauses: 2=main
      also:
        - S Vb M V L2 S2 V2b V2 / M Vb V S L2 V2 V2b S2 / S Vb V L2 S2 V2b V2 M / M Vb S2 V2 L2 S V2b V
        - S Vb V M L2 S2 V2b V2 / M Vb V S L2 S2 V2b V2
      not: násobia > násobí / násobiť / násobíme @verb-agrees
    story.1:
      say: S mesto=town | V plánovalo=plan-verb | Vb zbúrať=demolish | O starý=old schátraný=derelict most=bridge , | L2 a=and tak=so:tak | S2 pán_Silva=mr-silva | V2 vstal=stand-up , | L3 aby=so-that | V3 prehovoril=speak:prehovoriť .
      clauses: 2=main 3=under-2
    story.2:
      say: S kto=who>which z=of vás=you-plural | Vb sa=REFLEXIVE | T ako=as dieťa=child | V neučil=not+learn:učiť_sa | P z=from toho=that mosta=bridge | Vc chytať_ryby=fish-verb ?
    story.3:
      say: S@emphasis-first on=he>it | O nás=we | V podopieral=support:podopierať | T v=in našej=our mladosti=youth | L2 a=and | S2@emphasis-first my=we | O2 ho=he>it | V2 musíme=must | V2b podoprieť=support:podoprieť | T2 v=in jeho=its starobe=old-age .
      clauses: 2=main
    story.4:
      say: T po=after búrlivom=resounding potlesku=applause | Vb sa=REFLEXIVE | S niekto=someone | V opýtal=ask , | T2 ako_dlho=how-long | V2b by=CONDITIONAL | V2@verb-after-clitics trvalo=take-time | S2 naplánovať=plan-verb:naplánovať opravy=repair-noun+PLURAL .
      clauses: 2=O
    story.5:
      say: S pán_Silva=mr-silva | V vytiahol=take-out>take | P z=from tašky=bag | O precízne=meticulous výkresy=technical-drawing+PLURAL , | O2 ktoré=RELATIVE | V2 dokončil=finish+he | T2 pred=ago>earlier dvadsiatimi=twenty rokmi=year+PLURAL .
      clauses: 2=in-O
  questions:
    - Čo pán Silva pripomenul poslucháčom? | Ako sa učili chytať ryby. | Ako chodili do školy. | Veľkú povodeň.
    - Čo mal v taške? | Výkresy na opravu. | Fotografie svojej manželky. | Kameň z mosta.

contracts:
  title: Zmluvy
  patterns:
    rights-and-duties:
      name: Práva a povinnosti
      shape:
        - S je oprávnený V+ť O
        - S je povinný V+ť O
        - S má právo na O
      notes: formal-right-with(oprávnený) formal-duty-with(povinný) adjective-agrees
    remote-condition:
      name: Ustanovenie pre nepravdepodobný prípad
      shape:
        - ak by S V+l , S V
        - v prípade , že by S V+l , S V
      notes: remote-condition-with(ak_by) remote-condition-with(v_prípade) verb-form-after(by,PAST)
  sentences:
    rights-and-duties.1:
      say: S nájomca=tenant | V je=be | C oprávnený=entitled@formal-right-with(oprávnený) | Vb užívať=use:užívať | O záhradu=garden | L2 a=and | V2 [ je=be ] | C2 povinný=obliged@formal-duty-with(povinný) | O2@stand-in-word(ju) ju=she>it | V2b udržiavať=maintain .
      clauses: 2=main
      also: S V C (Vb O) L2 V2 C2 (O2 V2b)
      not: oprávnený užívať > oprávnená užívať @noun-gender(nájomca,MASCULINE) / oprávnený užíva / oprávnený užíval @verb-form-after(oprávnený,INFINITIVE)
    rights-and-duties.2:
      say: S všetci=all zamestnanci=employee+PLURAL | V sú=be>require | C povinní=obliged>require@formal-duty-with(povinný) | Vb dodržiavať=adhere | O prísne=stringent bezpečnostné=safety:bezpečnostný pravidlá=rule+PLURAL laboratória=laboratory+GENITIVE .
      also: O V C Vb S
      not: povinní > povinný / povinné / povinná @adjective-agrees
    rights-and-duties.3:
      say: S zmluva=contract | V stanovuje=stipulate@formal-duty-with(stanovovať) , | L2 že=that-clause | O2@topic-first každú=every faktúru=invoice | V2 musíme=must+we | V2b uhradiť=pay:uhradiť | T2@focus-last do=within tridsiatich=thirty dní=day+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 (V2 (O2 V2b T2) / O2 V2 T2 V2b / T2 V2 V2b O2)
        - S V , L2 T2 V2 O2 V2b
    rights-and-duties.4:
      say: M ako=as jediná=sole dedička=beneficiary:dedička | V máte=have+you:vy | O právo=right-entitlement@formal-right-with(mať_právo) | Ob dedičstvo=inheritance | Vb prijať=accept | L@either-or-with(alebo) alebo=or | Vc odmietnuť=refuse .
      also:
        - M V O (Ob Vc L Vb / Vb L Vc Ob / Vc L Vb Ob) / V M O (Ob Vb-L-Vc) / Ob V M O Vb L Vc
        - V O (Ob Vb-L-Vc) M / M V O Vb Ob L Vc
    rights-and-duties.5:
      say: S každý=every účastník=participant | V má=have | O právo=right-entitlement@formal-right-with(mať_právo) na=to:na anonymitu=anonymity , | O2 ktorú=RELATIVE | V2 sú=be>have | S2 výskumníci=researcher+PLURAL | C2 povinní=obliged>duty@formal-duty-with(povinný) | V2b chrániť=protect .
      clauses: 2=in-O
      also: S V O , O2 (S2 V2 C2 V2b / V2 C2 V2b S2)
      not: na anonymitu > na anonymite / na anonymita @preposition-takes-case(právo_na,ACCUSATIVE) / k anonymitu @verb-takes-preposition(mať_právo,na)
    remote-condition.1:
      say: L2 ak=if | V2b by=CONDITIONAL@remote-condition-with(ak_by) | S2 niektorá=any:niektorý strana=party-contract | V2 nesplnila=not+fulfill>fail-to+fulfill | O2 [ svoje=its:svoj ] zmluvné=contractual záväzky=obligation+PLURAL , | S dohoda=agreement | T okamžite=immediately | V zanikne=end-verb:zaniknúť+FUTURE .
      also:
        - L2 V2b S2 (V2 O2) , S (T V) / S (T V) , L2 V2b S2 (V2 O2)
        - L2 V2b S2 (V2 O2) , (T V S / V S T)
      not: nesplnila > nesplniť @verb-form-after(by,PAST) / nesplnil / nesplnilo @verb-agrees-gender
    remote-condition.2:
      say: L2 ak=if | V2b by=CONDITIONAL@remote-condition-with(ak_by) ste=AUXILIARY+you:vy | O2@topic-before-comment úver=loan | V2 nesplatili=not+repay>fail-to+repay | T2 načas=on-time , | V@verb-before-new-subject budú=FUTURE narastať=accrue | S@new-subject-last dodatočné=additional úroky=interest-money+PLURAL .
      also:
        - L2 V2b (O2 V2 T2) , (V S) / (V S) , L2 V2b (O2 V2 T2)
        - ak by ste úver nesplatili načas, budú dodatočné úroky narastať.
      not: ak by ste > ak ste by @clitic-cluster / by ste @word-needed(ak) / ak by si @form-matches-listener
    remote-condition.3:
      say: M v=in nepravdepodobnom=unlikely prípade=case@remote-condition-with(v_prípade) sporu=of+dispute | V@verb-before-new-subject sprostredkuje=mediate+FUTURE | O dohodu=agreement>mediate | S@new-subject-last nezávislá=independent odborníčka=expert:odborníčka .
      also: M (O V S / S V O) / S V (O M) / S M V O / O (M V) S
      not: sporu > spor / sporom / spore @preposition-takes-case(v_prípade,GENITIVE)
    remote-condition.4:
      say: L2 ak=if | V2b by=CONDITIONAL@remote-condition-with(ak_by) | V2@verb-before-new-subject vznikla=arise | S2@new-subject-last [ akákoľvek=any ] pochybnosť=doubt-noun o=about pravosti=authenticity obrazu=painting+GENITIVE , | V vrátime=refund-verb+we+FUTURE | O celú=whole sumu=price:suma .
      also:
        - L2 V2b S2 V2 , V O / (V O) , L2 V2b V2 S2
        - ak by o pravosti obrazu vznikla akákoľvek pochybnosť, vrátime celú sumu.
        - L2 V2b V2 S2 , O V
    remote-condition.5:
      say: L2 ak=if | V2b by=CONDITIONAL@remote-condition-with(ak_by) | S2 kupujúci=buyer+PLURAL | V2 odstúpili=withdraw | O2 od=from:od kúpy=sale:kúpa , | V prišli=forfeit+they | Vb by=CONDITIONAL | M nenávratne=irrevocably | O o=about>PART [ svoju=their:svoj ] zálohu=deposit .
      also:
        - L2 V2b S2 (V2 O2) , (V Vb (M O) / M Vb V O / O Vb (M V)) / (V Vb M / M Vb V) O , L2 V2b S2 (V2 O2) / S2 Vb (M V) O , L2 V2b (V2 O2)
        - L2 V2b O2 S2 V2 , (V Vb M / M Vb V) O
    story.1:
      say: L2 skôr=earlier>before ako=than>before | S2 pán_Silva=mr-silva | V2 nechal=leave-behind | O2 svoju=his:svoj mačku=cat | P2 u=at:u>with Mie=mia , | V odovzdal=hand-verb:odovzdať | R jej=she+DATIVE | O podrobnú=detailed zmluvu=contract .
    story.2:
      say: S mačka=cat | V má=have>be | O nárok=right-entitlement:nárok>entitled na=to:na pohovku=sofa | L2 a=and | S2 vy=you:vy | V2 ste=be | C2 povinná=obliged | V2b podávať=serve | O2 raňajky=breakfast | T2 o=at:o piatej=five:piaty .
      clauses: 2=main
    story.3:
      say: L2 ak=if | V2b by=CONDITIONAL ste=AUXILIARY+you:vy sa=REFLEXIVE | V2@verb-after-clitics nezobudili=not+wake-up>fail-to+wake-up , | S mačka=cat | M bez=without meškania=delay | V vyjadrí=express | O svoju=its:svoj nespokojnosť=grievance .
    story.4:
      say: S Mia=mia | M svedomito=diligently | V poslúchala=obey | L2 a=and | T2 za=for:za celý=whole týždeň=week | T2b ani=even:ani>never raz=once>never | V2 nemeškala=not+be+late:meškať .
      clauses: 2=main
    story.5:
      say: L2 keď=when-link | V2b sa=REFLEXIVE | S2 pán_Silva=mr-silva | V2 vrátil=return , | S jej=her užasnutí=astonished klienti=client+PLURAL | O ho=he | V prosili=beg , | L3 aby=so-that | O3@topic-before-comment zmluvu=contract | V3 predĺžil=prolong .
      clauses: 3=Ob
  questions:
    - Čo musela Mia podľa zmluvy robiť? | Podávať raňajky o piatej. | Polievať záhradu. | Každý večer volať.
    - Prečo klienti chceli, aby zmluva platila ďalej? | Mia bola konečne dochvíľna. | Mia znížila ceny. | Radi sa hrali s mačkou.

research:
  title: Výskum
  patterns:
    to-what-extent:
      name: Do akej miery niečo platí
      shape:
        - S V , do akej miery S V
        - S V do tej miery , do akej V
      notes: extent-with(do_akej_miery) extent-with(nakoľko) preposition-takes-case(do,GENITIVE)
    denying-an-inference:
      name: Odmietnutie unáhleného záveru
      shape:
        - to , že S V , ešte neznamená , že S V
        - z toho nevyplýva , že S V
      notes: deny-inference-with(ešte_neznamená) deny-inference-with(nevyplýva) that-clause-with(že)
  sentences:
    to-what-extent.1:
      say: S štúdia=study-noun | V skúma=examine , | M2 do=to akej=which:aký miery=extent@extent-with(do_akej_miery) | S2 nedostatok=lack-noun spánku=of+sleep-noun | V2 ovplyvňuje=affect | O2 kognitívne=cognitive schopnosti=ability+PLURAL .
      clauses: 2=O
      also:
        - S V , M2 V2 S2 O2
        - M2 S2 V2 O2 , V S
      not: akej miery > aká miera / akej miera / akej miere @preposition-takes-case(do,GENITIVE)
    to-what-extent.2:
      say: T ešte=yet | V nevieme=not+know+we , | M2 do=to akej=which:aký miery=extent@extent-with(do_akej_miery) | S2 hluk=noise | V2 sťažuje=hinder | O2 komunikáciu=communication medzi=between veľrybami=whale+PLURAL .
      clauses: 2=O
      also: (T V) , M2 (S2 V2) O2 / M2 (S2 V2) O2 , T V
      not: do akej > na akej / k akej / do čo @fixed-expression(do_akej_miery)
    to-what-extent.3:
      say: S hypotéza=hypothesis | V je=be | C užitočná=useful | M len=only do=to tej=that miery=extent@extent-with(do_tej_miery) , | M2 do=to akej=RELATIVE | V2b sa=REFLEXIVE | V2@verb-after-clitics dá=can:dať_sa | V2c overiť=test-verb .
      clauses: 2=in-M
      also: C V S M , M2 V2b V2 V2c
    to-what-extent.4:
      say: V podcenila=underestimate | Vb som=AUXILIARY+i , | M2 nakoľko=how-much:nakoľko>degree@extent-with(nakoľko) | V2 môžu=can | S2 moje=my [ vlastné=own ] predsudky=preconception+PLURAL | V2b skresliť=skew | O2 výsledky=result+PLURAL .
      clauses: 2=O
      also:
        - V Vb , M2 ((V2 S2) (V2b O2) / (V2 O2) V2b S2)
        - V Vb , M2 S2 O2 V2 V2b
    to-what-extent.5:
      say: M do=to akej=which:aký miery=extent@extent-with(do_akej_miery) | V závisí=depend | S presnosť=accuracy vašich=your:váš predpovedí=forecast:predpoveď+PLURAL | O od=from:od>on miestnych=local meteorologických=meteorological údajov=data ?
      also:
        - M S V O
        - M V O S / M O V S
      not: akej > aký / aká / akú @preposition-takes-case(do,GENITIVE)
    denying-an-inference.1:
      say: S korelácia=correlation medzi=between dvoma=two vecami=thing+PLURAL | X [ ešte=yet ] | V neznamená=not+mean@deny-inference-with(ešte_neznamená) , | L2 že=that-clause | S2 jedna=one | V2 spôsobuje=cause:spôsobovať | O2 druhú=other:druhý .
      clauses: 2=O
      not: že > aby / čo / či @that-clause-with(že)
    denying-an-inference.2:
      say: S [ to=that>only ] , | L2 že=that-clause>because | O2@topic-first teóriu=theory | V2@verb-before-new-subject podporuje=support | S2@new-subject-last významný=eminent profesor=professor , | X [ ešte=yet ] | V neznamená=not+mean@deny-inference-with(ešte_neznamená) , | L3 že=that-clause | V3 je=be+it | C3 správna=correct .
      clauses: 2=in-S 3=O
      also:
        - S , L2 S2 (V2 O2) , X V , L3 V3 C3
        - S , L2 O2 S2 V2 , X V , L3 V3 C3
      not: neznamená > nie znamená @negative-in-verb / neznamenajú / neznamenať @verb-agrees
    denying-an-inference.3:
      say: S zmena=change-noun | V je=be | C takmer=almost nebadateľná=imperceptible , | L2 ale=but | M2@topic-first z=from toho=it | V2 nevyplýva=not+follow-logically@deny-inference-with(nevyplýva) , | L3 že=that-clause | O3 ju=she>it | V3@verb-after-clitics môžeme=can+we | V3b ignorovať=ignore .
      clauses: 2=main 3=S2
      also:
        - S V C , L2 V2 M2 , L3 O3 V3 V3b
        - S V C , L2 M2 V2 , L3 O3 V3b V3
      not: z toho > z to / z tom @preposition-takes-case(z,GENITIVE) / od toho @verb-takes-preposition(vyplývať,z)
    denying-an-inference.4:
      say: S [ to=that ] , | L2 že=that-clause | V2b sa=REFLEXIVE | S2 tieto=this artefakty=artifact+PLURAL | V2 našli=find | P2@focus-last tu=here , | X [ ešte=yet ] | V nedokazuje=not+prove@deny-inference-with(ešte_nedokazuje) , | L3 že=that-clause | P3@clitic-second tu=here | V3 boli=be>PASSIVE | V3b vyrobené=make:vyrobiť+PARTICIPLE .
      clauses: 2=in-S 3=O
      also: S , L2 V2b (S2 V2 P2 / P2 (S2 V2)) , X V , L3 (P3 V3 V3b / V3 (P3 V3b))
    denying-an-inference.5:
      say: M@topic-first z=from takých=such chabých=meager dôkazov=evidence | V nemožno=not+can:možno+IMPERSONAL@deny-inference-with(nemožno_vyvodiť) | Vb vyvodiť=conclude , | L2 že=that-clause | S2 táto=this prídavná_látka=food-additive | V2 je=be | C2 neškodná=harmless .
      clauses: 2=O
      also: (M V Vb / V (M Vb)) , L2 (S2 V2) C2
    story.1:
      say: S Nina=nina | V merala=measure , | M2 do=to akej=which:aký miery=extent | S2 farba=color | V2 ovplyvňuje=influence-verb | O2 správanie=behavior včiel=of+bee+PLURAL .
      clauses: 2=O
    story.2:
      say: S jej=her výsledky=result+PLURAL | Vb sa=REFLEXIVE | V zdali=seem | C jednoznačné=unequivocal , | L2 keďže=because:keďže | S2 takmer=almost každá=every včela=bee | V2 letela=fly | P2 k=to:k modrým=blue kvetom=flower+PLURAL pri=at>next-to Sárinom=sara+POSSESSIVE plote=fence .
    story.3:
      say: S to=that>fact , | L2 že=that-clause | V2b sa=REFLEXIVE | P2 tam=there | V2 zhromažďujú=gather+they , | X ešte=yet | V nedokazuje=not+prove , | L3 že=that-clause | V3 uprednostňujú=prefer+they | O3 modrú=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V ukázalo=turn-out | Vb sa=REFLEXIVE , | L2 že=that-clause | S2 Sárina=sara+POSSESSIVE malá=small dcéra=daughter | M2 potajomky=surreptitiously | V2 podávala=serve | R2 včelám=bee+PLURAL+DATIVE | O2 vodu=water s=with cukrom=sugar .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V prepracovala=revise | O svoju=her:svoj metodiku=methodology | L2 a=and | P2 v=in uverejnenom=publish:uverejniť+PARTICIPLE článku=article | V2 poďakovala=thank | R2 svojej=her:svoj najmladšej=young+SUPERLATIVE kolegyni=colleague:kolegyňa .
      clauses: 2=main
  questions:
    - Prečo sa včely zhromažďovali pri plote? | Dieťa im dávalo vodu s cukrom. | Uprednostňovali modré kvety. | Nefúkal tam vietor.
    - Komu Nina v článku poďakovala? | Sárinej dcére. | Svojmu profesorovi. | Pánovi Silvovi.

diplomacy:
  title: Diplomacia
  patterns:
    softened-disagreement:
      name: Jemný nesúhlas
      shape:
        - nie som si istý , či S V
        - možno V , ale ne+V+l by S ?
      notes: soften-with(možno) soften-with(by) indirect-question-with(či)
    tactful-refusal:
      name: Taktné odmietnutie
      shape:
        - rád by som V+l , ale , žiaľ , V
        - hoci V , obávam sa , že V
      notes: tactful-refusal-with(žiaľ) tactful-refusal-with(obávam_sa) although-with(hoci)
  sentences:
    softened-disagreement.1:
      say: X pri_všetkej_úcte=with-all-due-respect | V uvažujem=wonder+i@soften-with(uvažujem) , | L2 či=whether | S2 táto=this taktika=tactic | V2 nie=not>may je=be | C2 trochu=somewhat kontraproduktívna=counterproductive .
      clauses: 2=O
      also:
        - (X V / V , X) , L2 (S2 V2) C2 / V , L2 S2 V2 C2 , X
        - X V , L2 S2 C2 V2
      not: či > ak @word-for-this-sense(či,ak) / aby / keby @indirect-question-with(či)
    softened-disagreement.2:
      say: V chápem=understand:chápať+i | O tvoju=your frustráciu=frustration , | L2 ale=but | V2 nie=not som=be+i | V2b [ si=REFLEXIVE ] | C2 istý=certain@soften-with(nie_som_si_istý) , | L3 či=whether>that-clause | V3 konal=act+he | M3 zo=from>because-of zlomyseľnosti=malice .
      clauses: 2=main 3=O2
      also: O V , L2 V2 V2b C2 , L3 V3 M3
      not: som si istý > si som istý @word-before-word(som,si) / som sa istý @reflexive-verb(si) / som si istá @form-matches-speaker
    softened-disagreement.3:
      say: X možno=perhaps>may+quite-possibly@soften-with(možno) | V máš=have+you>be+you | O pravdu=truth>right-person , | L2 ale=but | V2@verb-first-in-question nepomohol=not+help | V2b by=CONDITIONAL@soften-with(by) | R2 nám=we+DATIVE | M2 viac=more | S2@new-subject-last zmierlivejší=conciliatory+COMPARATIVE tón=tone ?
      clauses: 2=main
      also:
        - (X V) O , L2 (V2 V2b R2 (M2 S2) / S2 V2b R2 V2 M2)
        - (X V) O , L2 (S2 V2b R2 M2 V2 / M2 V2b R2 V2 S2)
      not: by nám > nám by @clitic-cluster / by nás / by my @verb-takes-case(pomôcť,DATIVE)
    softened-disagreement.4:
      say: V vidíme=see+we | O [ tú=that ] vec=matter | M trochu=slightly@soften-with(trochu) inak=differently , | L2 keďže=because:keďže | S2 ziskovosť=profitability | V2 nie=not je=be | C2 naším=our jediným=sole záujmom=concern .
      also:
        - (V O) M , L2 (S2 V2 C2 / C2 V2 S2) / L2 S2 V2 C2 , (V O) M
        - L2 C2 V2 S2 , (V O) M
    softened-disagreement.5:
      say: X možno=perhaps@soften-with(možno) | Vb sa=REFLEXIVE | V@verb-after-clitics mýlim=be+mistaken:mýliť_sa+i , | L2 ale=but | S2 tieto=this čísla=figure-number+PLURAL | O2@topic-before-comment vaše=your:váš tvrdenie=claim-noun | X2 zrejme=probably:zrejme>seem@soften-with(zrejme) | V2 nepotvrdzujú=not+substantiate .
      clauses: 2=main
      also: X Vb V , L2 (S2 X2 (O2 V2) / X2 S2 (O2 V2) / O2 S2 X2 V2)
    tactful-refusal.1:
      say: L2 hoci=although | O2@topic-before-comment vašu=your:váš štedrú=generous ponuku=proposition | M2 [ veľmi=very ] | V2 oceňujem=appreciate+i , | V obávam=fear-verb+i>regret+i@tactful-refusal-with(obávam_sa) | Vb sa=REFLEXIVE , | L3 že=that-clause | O3 [ ju=she>it ] | V3 musím=must+i | V3b odmietnuť=decline .
      clauses: 3=O
      also:
        - L2 M2 V2 O2 , V Vb , L3 O3 V3 V3b / V Vb , L3 O3 V3 V3b , L2 (O2 M2-V2)
        - L2 V2 O2 , V Vb , L3 O3 V3 V3b
      not: obávam sa , že > obávam , že / obávam si , že @reflexive-verb(sa) / obávam sa , čo @that-clause-with(že)
    tactful-refusal.2:
      say: V ľutujeme=regret+we@tactful-refusal-with(ľutujeme) , | L2 že=that-clause | O2@topic-before-comment váš=your:váš festival=festival | T2 tento=this rok=year | V2 nemôžeme=not+can+we>not+able+we | V2b dotovať=subsidize .
      clauses: 2=O
      also:
        - V , L2 (T2 (O2 V2 V2b / V2 (O2 V2b)) / V2 (O2 T2 V2b) / O2 V2 (T2 V2b))
        - V , L2 O2 V2 V2b T2
      not: nemôžeme dotovať > nemôžeme dotujeme / nemôžeme dotovali @verb-form-after(nemôžeme,INFINITIVE) / nemôcť dotovať @verb-agrees
    tactful-refusal.3:
      say: V som=be+i | C dojatá=touched | M vašou=your:váš dôverou=by+trust-noun+INSTRUMENTAL , | L2 ale=but | M2@preference-with(radšej) radšej=gladly+COMPARATIVE>prefer@tactful-refusal-with(radšej_by_som) | V2b by=CONDITIONAL som=AUXILIARY+i | V2@verb-after-clitics nevystupovala=not+act:vystupovať | C2 ako=as sprostredkovateľka=intermediary:sprostredkovateľka .
      clauses: 2=main
      also: (V (C M) / M V C) , L2 (M2 V2b (V2 C2) / C2 V2b M2 V2)
    tactful-refusal.4:
      say: M@manner-before-verb rád=gladly | Vb by=CONDITIONAL som=AUXILIARY+i | O@topic-before-comment [ tú=that ] antológiu=anthology | V redigoval=edit , | L2 ale=but , | X2 žiaľ=unfortunately@tactful-refusal-with(žiaľ) , | V2 mám=have+i>be+my | O2 plný=full program=schedule:program .
      clauses: 2=main
      also:
        - (M Vb (O V) / O Vb (M V)) , (L2 , X2 , V2 O2 / L2 V2 , X2 , O2 / L2 V2 O2 , X2)
        - (M Vb (O V) / O Vb (M V)) , L2 O2 V2 , X2 / (M Vb (O V) / O Vb (M V)) , L2 , X2 , O2 V2
        - (M Vb (O V) / O Vb (M V)) , X2 , V2 O2 ~L2
        - rád by som tú antológiu redigoval, ale program mám, žiaľ, plný.
        - rád by som tú antológiu redigoval, ale, žiaľ, program mám plný.
        - rád by som tú antológiu redigoval, ale, žiaľ, mám program plný.
      not: rád by som > rada by som @form-matches-speaker / rád som by @clitic-cluster / by som rád @clitic-second
    tactful-refusal.5:
      say: L2 hoci=although | V2b sa=REFLEXIVE | O2@topic-before-comment budúcej=future-adj spolupráci=collaboration+DATIVE | V2 nebránime=not+averse:brániť_sa+we , | O@topic-first tieto=this podmienky=terms , | X@aside-after-phrase žiaľ=unfortunately@tactful-refusal-with(žiaľ) , | V nemôžeme=not+can+we | Vb prijať=accept .
      also:
        - L2 V2b (O2 V2) , (O , X , V Vb / X , (O V Vb / V (O Vb)) / V , X , (O Vb)) / (O , X , V Vb / X , (O V Vb / V (O Vb))) , L2 V2b (O2 V2)
        - L2 V2b (O2 V2) , (O V , X , Vb / O , X , Vb V / O Vb , X , V / V O , X , Vb / (O V Vb / V Vb O) , X)
    story.1:
      say: S Omar=omar , | S2 ktorý=RELATIVE | V2b sa=REFLEXIVE>self | V2 považoval=consider-regard | C2 za=for:za>as gitarového=guitar:gitarový virtuóza=virtuoso , | Vb sa=REFLEXIVE | V ponúkol=offer , | L3 že=that-clause | V3 bude=FUTURE | T3 každý=every večer=evening | V3b hrať=play-music | P3 v=in Tomovej=tom+POSSESSIVE reštaurácii=restaurant .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 hoci=although | V2b si=REFLEXIVE | O2@topic-before-comment tvoju=your ponuku=offer-noun | V2 veľmi=very vážim=value-verb+i , | V nemohol=not+can | Vb by=CONDITIONAL som=AUXILIARY+i | Vc obrať=deprive | O tvoju=your rodinu=family | Ob o=about>of tvoju=your spoločnosť=companionship .
    story.3:
      say: S to=that | V je=be | M od=from:od>of teba=you | C pozorné=thoughtful , | L2 ale=but | O2@topic-first našu=our obeť=sacrifice | X2 možno=perhaps | M2 trochu=slightly | V2@focus-last preceňuješ=overestimate+you .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T napokon=eventually>finally | V priznal=admit>confess , | L2 že=that-clause | S2 Omarove=omar+POSSESSIVE melancholické=melancholy piesne=song+PLURAL | T2 raz=once | V2 rozplakali=cry:rozplakať+CAUSATIVE | O2 dvoch=two zákazníkov=customer+PLURAL .
      clauses: 2=O
    story.5:
      say: T teraz=now | S Omar=omar | V hráva=play-music:hrávať | Tb@focus-last len=only pred=before>at záverečnou=closing-time | L2 a=and | S2 hostia=guest+PLURAL | V2b sa=REFLEXIVE | T2 do=within niekoľkých=a-few minút=minute+PLURAL | V2 rozídu=disperse .
      clauses: 2=main
  questions:
    - Prečo Tom najprv odmietol? | Omarove piesne rozplakali zákazníkov. | Omar chcel priveľa peňazí. | Reštaurácia bola primalá.
    - Kedy Omar hráva teraz? | Pred záverečnou. | Cez obed. | Len na narodeninách.

literature:
  title: Literatúra
  patterns:
    setting-a-scene:
      name: Vykreslenie scény
      shape:
        - P V+l S
        - S V+l a S V+l
      notes: place-first new-subject-last imperfective-for-ongoing
    foreshadowing:
      name: Náznak toho, čo príde
      shape:
        - S netušil , že S V
        - S mal V+ť
      notes: foreshadow-with(netušil) foreshadow-with(mal) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S jazero=lake | Vb sa=REFLEXIVE | V trblietalo=shimmer@imperfective-for-ongoing | P v=in mesačnom_svite=moonlight | L2 a=and | P2 údolím=through+valley+INSTRUMENTAL | V2b sa=REFLEXIVE | V2@verb-before-new-subject ozýval=echo-verb | S2@new-subject-last vzdialený=distant zvon=bell .
      clauses: 2=main
      also:
        - (S Vb (V P) / P Vb (V S)) L2 (P2 V2b V2 S2 / S2 V2b V2 P2)
        - (P2 V2b V2 S2 / S2 V2b V2 P2) L2 (S Vb (V P) / P Vb (V S))
      not: sa trblietalo > trblietalo sa @clitic-second / sa trblietal / sa trblietala @verb-agrees-gender
    setting-a-scene.2:
      say: P na=on>at konci=end sadu=of+orchard | V@verb-before-new-subject stál=stand@imperfective-for-ongoing | S@new-subject-last strohý=austere dom=house s=with rozheganým=rickety dreveným=wooden schodiskom=staircase .
      also:
        - S V P
        - na konci sadu stál strohý dom s dreveným rozheganým schodiskom.
      not: stál > stála / stálo @verb-agrees-gender / stáli @verb-agrees
    setting-a-scene.3:
      say: P vonku=outside-adv | V@verb-before-new-subject fúkal=blow@imperfective-for-ongoing | S@new-subject-last víchor=gale , | L2 kým=while | P2 vnútri=inside-adv | V2b sa=REFLEXIVE | S2 pocestní=traveler:pocestný+PLURAL | V2 chúlili=huddle | P2b okolo=around blikajúcej=flicker+PARTICIPLE sviečky=candle .
      also:
        - P V S , L2 (V2b (P2 S2) V2 / S2 V2b (P2 V2) / P2 V2b V2 S2) P2b / L2 P V S , (P2 V2b S2 / S2 V2b P2) V2 P2b / P V S , L2 P2 V2b P2b V2 S2
        - S V P , L2 P2 V2b S2 V2 P2b
    setting-a-scene.4:
      say: P vysoko=high-adv>high nad=over spiacim=sleep+PARTICIPLE mestom=town | V@verb-before-new-subject sedela=perch@imperfective-for-ongoing | Pb na=on zdobenom=ornate železnom=iron:železný balkóne=balcony | S@new-subject-last osamelá=solitary sova=owl .
      also:
        - P (V S Pb / Pb V S / S V Pb) / S V (P Pb) / Pb P V S
        - vysoko nad spiacim mestom sedela na železnom zdobenom balkóne osamelá sova.
        - Pb V P S / S P V Pb
      not: sedela > sedel / sedelo @verb-agrees-gender / sedieť @form-needed(PAST)
    setting-a-scene.5:
      say: S príliv=tide | V ustupoval=ebb@imperfective-for-ongoing | L2 a=and | S2 prázdny=empty prístav=harbor | V2 voňal=smell | M2 soľou=salt+INSTRUMENTAL .
      clauses: 2=main
      also:
        - V S L2 S2 V2 M2 / S2 V2 M2 L2 S V
        - S V L2 S2 M2 V2
    foreshadowing.1:
      say: X [ ani=even:ani ] | V netušila=not+suspect+she>not+know+she@foreshadow-with(netušila) , | L2 že=that-clause | S2 táto=this maličkosť=trifle | V2 zmení=change+FUTURE@reported-tense-stays | O2 beh=course-direction jej=her života=life+GENITIVE .
      clauses: 2=O
      also: L2 S2 V2 O2 , X V / X V , L2 O2 V2 S2
      not: zmení > zmeniť / zmenia @verb-agrees / bude zmeniť @perfective-for-whole
    foreshadowing.2:
      say: T po=after>later rokoch=year+PLURAL | Vb si=REFLEXIVE | V@verb-after-clitics mal=have+he>FUTURE+he@foreshadow-with(mal) | Vc spomenúť=remember:spomenúť_si | O na=on jej=her záhadný=inscrutable úsmev=smile-noun | L2 a=and | T2 konečne=finally | V2 pochopiť=understand:pochopiť | O2 jeho=its význam=meaning .
      clauses: 2=main
      also:
        - (T Vb V (Vc O) / O Vb V (T Vc) / V Vb T Vc O) L2 (T2 V2) O2
        - T Vb V (Vc O) L2 T2 O2 V2
      not: spomenúť > spomenul / spomenie / spomína @verb-form-after(mal,INFINITIVE)
    foreshadowing.3:
      say: S nikto=nobody z=of nás=we | T vtedy=at-that-time | V netušil=not+suspect@foreshadow-with(netušil) , | L2 že=that-clause | S2 [ ten=that ] jemný=gentle dážď=rain | V2 ohlasuje=herald@reported-tense-stays | O2 povodeň=flood storočia=of+century .
      clauses: 2=O
      also:
        - (T (S V) / S V T) , L2 S2 V2 O2
        - L2 S2 V2 O2 , (S T) V
      not: netušil > tušil @negative-concord(nikto) / netušili / netušiť @verb-agrees
    foreshadowing.4:
      say: V malo=have>FUTURE@foreshadow-with(malo) | S@clitic-second to=it | Vb byť=be | C ich=their posledné=last spoločné=together:spoločný leto=summer | T pred=before roztržkou=rift medzi=between [ ich=their ] rodinami=family+PLURAL .
      also: S V Vb C T / T S V Vb C
    foreshadowing.5:
      say: S čas=time | R mi=i+DATIVE | V mal=have>FUTURE@foreshadow-with(mal) | T napokon=eventually | Vb dať_za_pravdu=vindicate , | L2 ale=but | T2 v=in ten=that večer=evening | V2b sa=REFLEXIVE | S2 moje=my varovanie=warning | V2 stretlo=meet>receive | M2 s=with výsmechom=derision .
      clauses: 2=main
      also:
        - (S R (V T) / T R (V S)) Vb , L2 (T2 V2b S2 V2 / S2 V2b (T2 V2)) M2
        - (S R (V T) / T R (V S)) Vb , L2 S2 V2b V2 M2 T2
    story.1:
      say: P nad=over riekou=river | V@verb-before-new-subject ležala=lie | S@new-subject-last hmla=fog | L2 a=and | S2 akási=some:akýsi opustená=forlorn postava=figure-person | V2 sedela=sit , | V3@infinitive-first čakajúc=wait+CONVERB | O3 na=on>for posledný=last autobus=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V bol=be | S@clitic-second to=it | C Leo=leo | L2 a=and | V2 dumal=brood | O2 nad=over>about románom=novel , | O3 ktorý=RELATIVE | T3 už=already | V3@verb-before-new-subject odmietlo=reject | S3@new-subject-last deväť=nine vydavateľov=publisher+PLURAL .
      clauses: 2=main 3=in-O2
    story.3:
      say: O@topic-first rukopis=manuscript | V nechal=leave-behind+he | P na=on lavičke=bench , | V2@infinitive-first netušiac=not+suspect+CONVERB>not+know , | L3 že=that-clause | V3b sa=REFLEXIVE | R3 mu=he+DATIVE | T3 do=within týždňa=week | V3 vráti=return+it .
      clauses: 3=O2
    story.4:
      say: V@verb-before-new-subject našiel=find | O ho=he>it | S@new-subject-last vodič=driver autobusu=bus , | T2 za_noc=overnight | O2 ho=he>it | V2@focus-last prečítal=read:prečítať | L3 a=and | V3 odovzdal=hand-verb:odovzdať | O3 ho=he>it | R3 svojej=his:svoj dcére=daughter , redaktorke=editor:redaktorka .
      clauses: 2=main 3=main
    story.5:
      say: S rukopis=manuscript>it | Vb sa=REFLEXIVE | V vrátil=return | M so=with zmluvou=contract a=and s=with odkazom=note od=from:od vodiča=driver , | S2 ktorý=RELATIVE | V2 žiadal=demand | O2 pokračovanie=sequel .
      clauses: 2=in-M
  questions:
    - Kde Leo nechal svoj rukopis? | Na lavičke. | V autobuse. | V knižnici.
    - Kto bola tá redaktorka? | Vodičova dcéra. | Vodičova manželka. | Miina priateľka.

layers:
  title: Vrstvy
  patterns:
    nested-clauses:
      name: Myšlienka v myšlienke
      shape: S V , že S , ktorý V … , V O
      notes: nested-clauses relative-word-form clitic-second
    the-aside:
      name: Poznámka na okraj
      shape:
        - S , treba povedať , V C
        - S , ako V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V mám_podozrenie=suspect:mať_podozrenie+i , | L2 že=that-clause | S2 muž=man , | S3 ktorý=RELATIVE@nested-clauses | R3 nám=we+DATIVE | V3 predal=sell | O3 tieto=this starožitné=antique hodiny=clock , | V2b si=REFLEXIVE | O2@topic-before-comment celý=whole príbeh=story o=about>of ich=their>its pôvode=origin | V2@focus-last vymyslel=fabricate .
      clauses: 2=O 3=in-S2
      also: V , L2 (S2 , S3 R3 (V3 O3) , V2b / V2b S2 , S3 R3 (V3 O3) ,) (O2 V2)
      not: ktorý > ktorého / ktoré @relative-word-form / kto @relative-with(ktorý)
    nested-clauses.2:
      say: S kurátorka=curator:kurátorka | V priznala=admit , | L2 že=that-clause | S2 váza=vase , | O3 ktorú=RELATIVE@nested-clauses | S3 múzeum=museum | V3 kúpilo=buy , | V2 je=be@reported-tense-stays | C2 kópia=copy-imitation .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , O3 V3 S3 , V2 C2
        - S V , L2 V2 S2 , O3 (S3 V3) , C2
      not: ktorú > ktorá / ktoré / ktorej @relative-word-form
    nested-clauses.3:
      say: V vieš=know+you , | L2 či=whether | S2 vodiči=driver+PLURAL , | S3 ktorých=whose-link:ktorých@nested-clauses kamióny=truck+PLURAL | V3b sa=REFLEXIVE | T3 včera=yesterday | V3 zrazili=collide , | V2 sú=be | T2 stále=still | P2 v=in nemocnici=hospital ?
      clauses: 2=O 3=in-S2
      also:
        - V , L2 S2 , S3 V3b V3 T3 , V2 T2 P2 / V , L2 V2 S2 , S3 V3b (T3 V3) , T2 P2 / V , L2 V2 T2 P2 S2 , S3 V3b (T3 V3)
        - V , L2 S2 , S3 V3b (T3 V3) , T2 V2 P2
    nested-clauses.4:
      say: V som=be+i | C rád=glad , | L2 že=that-clause | S2 kapitola=chapter , | O3 ktorú=RELATIVE@nested-clauses | S3 [ moja=my ] redaktorka=editor:redaktorka | V3 považovala=consider-regard | C3 za=for:za>as zbytočnú=superfluous , | V2b sa=REFLEXIVE | V2 stala=become | E2 u=at:u čitateľov=reader+PLURAL | C2 najobľúbenejšou=favorite+SUPERLATIVE .
      clauses: 2=O 3=in-S2
      also: V C , L2 (S2 , O3 (S3 V3) C3 , V2b / V2b S2 , O3 (S3 V3) C3 ,) (V2 (E2 C2) / E2 V2 C2)
    nested-clauses.5:
      say: S lekári=doctor+PLURAL | V varujú=warn:varovať , | L2 že=that-clause | S2 ľudia=people , | S3 ktorí=RELATIVE@nested-clauses | V3 spia=sleep | M3 príliš=too málo=little-amount , | V2 sú=be | C2 náchylnejší=prone+COMPARATIVE | O2@detail-after-description na=to:na infekcie=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 S2 , S3 (V3 M3) , V2 (C2 O2) / S V , L2 (O2 V2 C2 / C2 O2 V2) S2 , S3 V3 M3
        - S V , L2 S2 , S3 (V3 M3) , V2 C2 O2
      not: ktorí > ktoré / ktorých @relative-word-form / kto @relative-with(ktorí)
    the-aside.1:
      say: S rozhodnutie=decision , | X@aside-after-phrase treba=must:treba@extra-information povedať=say , | V padlo=fall:padnúť>make | M príliš=too rýchlo=quickly a=and bez=without akejkoľvek=any konzultácie=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - rozhodnutie, treba povedať, padlo bez akejkoľvek konzultácie a príliš rýchlo.
      not: povedať > povie / povedal / povedané @verb-form-after(treba,INFINITIVE)
    the-aside.2:
      say: S [ môj=my ] starší=old+COMPARATIVE>older-brother brat=older-brother:brat , | S2 ktorý=RELATIVE , | X2@aside-after-phrase mimochodom=incidentally@extra-information , | V2 neznáša=abhor | O2 dlhé=long prejavy=speech+PLURAL , | V hovoril=speak | T@duration-after-verb takmer=almost dve=two hodiny=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 , X2 , O2 V2 , V T / S , S2 O2 , X2 , V2 , V T
        - S , S2 , X2 , V2 O2 , T V / X2 , S , S2 V2 O2 , V T
    the-aside.3:
      say: S horská=mountain:horský cesta=road , | L2 ako=as@extra-information | V2b si=REFLEXIVE | X2 asi=probably | V2 pamätáte=remember+you:vy , | V je=be | T v=in zime=winter | C povestne=notoriously zradná=treacherous .
      also:
        - S , L2 V2b X2 V2 , V C T / L2 V2b X2 V2 , (S V (T C) / T V S C) / S V , L2 V2b X2 V2 , (T C) / S V (T C) , L2 V2b X2 V2 / S V T , L2 V2b X2 V2 , C
        - T V S , L2 V2b X2 V2 , C
      not: si asi pamätáte > asi pamätáte si @clitic-second / si asi pamätáš @form-matches-listener / si asi pamätať @verb-agrees
    the-aside.4:
      say: S jej=her podobnosť=resemblance s=with>to matkou=mother:matka , | L2 a=and@extra-information | X2@clitic-second [ to=EMPHASIS ] | V2 nepreháňam=not+exaggerate+i , | V je=be | C priam=really:priam zarážajúca=uncanny .
      also: S V , L2 X2 V2 , C / S V C , L2 X2 V2
    the-aside.5:
      say: S naša=our metóda=method , | L2 ak=if@extra-information | V2b sa=REFLEXIVE>one-general | S2@clitic-cluster [ to=it ] | V2 dá=can:dať_sa | V2c nazvať=call-name | C2 metódou=method+INSTRUMENTAL , | V bola=be | T spočiatku=at-first | C dosť=rather chaotická=haphazard .
      also:
        - S , L2 V2b S2 (V2-V2c C2) , (V (T C) / T V C) / T V S , L2 V2b S2 V2 V2c C2 , C / S V T C , L2 V2b S2 V2 V2c C2
        - S V T , L2 V2b S2 V2 V2c C2 , C / L2 V2b S2 V2 V2c C2 , (S V T / T V S) C / S , L2 V2b S2 V2 C2 V2c , V T C
      not: sa to dá > to sa dá @clitic-cluster / dá sa to @clitic-second / sa to dať @verb-agrees
    story.1:
      say: S Leo=leo | Vb sa=REFLEXIVE | V obával=fear-verb , | L2 že=that-clause | S2 priatelia=friend+PLURAL , | S3 ktorí=RELATIVE | V3 inšpirovali=inspire | O3 jeho=his postavy=character-story+PLURAL , | R2 mu=he+DATIVE | V2 budú=FUTURE | O2@object-between-verbs svoje=their:svoj portréty=portrait+PLURAL | V2b zazlievať=resent .
      clauses: 2=O 3=in-S2
    story.2:
      say: S román=novel , | X@aside-after-phrase treba=must:treba priznať=admit , | M podrobne=in-detail | V opisoval=describe | O všetky=all ich=their zvláštnosti=idiosyncrasy+PLURAL .
    story.3:
      say: M na=to:na jeho=his zdesenie=consternation | O ho=he | S pani_Nováková=ms-novak , predloha=model-original jeho=his povýšeneckej=haughty kráľovnej=queen , | V požiadala=ask-request | Ob o=about>for stretnutie=meet+VERBAL_NOUN>see .
    story.4:
      say: V myslím=think+i | Vb si=REFLEXIVE , | L2 že=that-clause | S2 kráľovná=queen , | O3 ktorú=RELATIVE | S3 všetci=everyone | V3 nazývajú=call-name:nazývať | C3 neznesiteľnou=difficult:neznesiteľný , | V2 je=be | C2 vaša=your:váš jediná=sole rozumná=sensible postava=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T potom=then | R mu=he+DATIVE | M bez=without slova=word výčitky=of+reproach | V podala=hand-verb+she | O zoznam=list štyridsiatich=forty pravopisných=spelling:pravopisný chýb=mistake+PLURAL .
  questions:
    - Čo si pani Nováková myslela o kráľovnej? | Že je rozumná. | Že je krutá. | Že je nudná.
    - Čo dala Leovi? | Zoznam chýb. | List od svojho právnika. | Knihu na podpis.

near-misses:
  title: O vlások
  patterns:
    deciding-factor:
      name: Čo o všetkom rozhodlo
      shape:
        - nebyť M , S by V+l
        - keby nebolo … , S by V+l
      notes: were-it-not-with(nebyť) negation-case(GENITIVE) unreal-result-with(by)
      forms:
        - rada → nebyť rady
        - pes → nebyť psa
    on-the-verge:
      name: Keď sa niečo už-už stane
      shape:
        - S je na pokraji …
        - S sa už-už chystá V+ť
      notes: on-the-verge-with(na_pokraji) on-the-verge-with(už-už) preposition-takes-case(na_pokraji,GENITIVE)
  sentences:
    deciding-factor.1:
      say: M nebyť=not+be@were-it-not-with(nebyť) každoročnej=annual dotácie=subsidy+GENITIVE , | S divadlo=theater | Vb by=CONDITIONAL sa=REFLEXIVE | T [ už=already ] dávno=long-ago | V zatvorilo=close .
      also:
        - M , (S Vb V T / T Vb S V) / S Vb (T V) , M
        - S Vb , M , T V / M , T Vb V S
      not: dotácie > dotácia / dotáciu / dotáciou @negation-case(GENITIVE)
    deciding-factor.2:
      say: M nebyť=not+be@were-it-not-with(nebyť) vašej=your:váš múdrej=wise rady=counsel+GENITIVE , | V bola=be+PAST_PERFECT | Vb by=CONDITIONAL som=AUXILIARY+i | O [ tú=that ] zmluvu=contract | Vc podpísala=sign .
      also:
        - M , (V Vb Vc O / O Vb V Vc) / (V Vb (O Vc) / O Vb V Vc) , M
        - M , (Vc Vb O / O Vb Vc) / (Vc Vb O / O Vb Vc) , M ~V
      not: rady > rada / radu / radou @negation-case(GENITIVE)
    deciding-factor.3:
      say: M nebyť=not+be@were-it-not-with(nebyť) každodennej=daily driny=drudgery+GENITIVE s=with>of umývaním=wash:umývať+VERBAL_NOUN riadu=dishes , | S moja=my práca=job | Vb by=CONDITIONAL | V bola=be | C dokonalá=perfect .
      also:
        - M , V Vb S C / S Vb V C , M
        - S Vb , M , V C
    deciding-factor.4:
      say: M bez=without@were-it-not-with(bez) pozoruhodnej=remarkable obratnosti=agility našej=our brankárky=goalkeeper:brankárka | Vb by=CONDITIONAL sme=AUXILIARY+we | O@topic-before-comment finále=final-match | V@focus-last prehrali=lose-game .
      also:
        - M Vb V O / O Vb (M V) / V Vb O M
        - O Vb V M
      not: by sme > sme by @clitic-cluster / by som / by sú @verb-agrees
    deciding-factor.5:
      say: L2 keby=if:keby | V2 nebolo=not+be@were-it-not-with(keby_nebolo) | S2 jeho=his plachosti=timidity+GENITIVE@negation-case(GENITIVE) , | S všetci=everyone | Vb by=CONDITIONAL | V vedeli=know | O o=about jeho=his nadaní=aptitude na=for:na hudbu=music .
      also:
        - L2 V2 S2 , (O Vb V S / V Vb (S O)) / (S Vb V O / O Vb V S) , L2 V2 S2
        - L2 V2 S2 , (S Vb O V / O Vb S V) / S Vb O V , L2 V2 S2
    on-the-verge.1:
      say: S firma=company | V bola=be | C na=on pokraji=verge@on-the-verge-with(na_pokraji) krachu=of+collapse-noun , | L2 keď=when-link | O2@topic-first jej=her>its dlhy=debt+PLURAL | V2@verb-before-new-subject zaplatila=pay | S2@new-subject-last [ istá=INDEFINITE ] filantropka=philanthropist:filantropka .
      also:
        - S V C , L2 S2 (V2 O2) / L2 (O2 V2 S2 / S2 V2 O2) , (S V) C
        - L2 S2 O2 V2 , (S V) C
      not: krachu > krach / krachom / krachovať @preposition-takes-case(na_pokraji,GENITIVE)
    on-the-verge.2:
      say: S tieto=this rieky=river+PLURAL | Vb sa=REFLEXIVE | T kedysi=formerly | V hemžili=teem | O rybami=with+fish+PLURAL , | S2 ktoré=RELATIVE | V2 sú=be | T2 dnes=today>now | C2 na=on pokraji=verge@on-the-verge-with(na_pokraji) vyhynutia=of+extinction .
      clauses: 2=in-O
      also: (S Vb T / T Vb S) V O , S2 (V2 T2) C2
      not: vyhynutia > vyhynutie / vyhynutím / vyhynúť @preposition-takes-case(na_pokraji,GENITIVE)
    on-the-verge.3:
      say: T už-už=about-to>verge@on-the-verge-with(už-už) | Vb som=AUXILIARY+i sa=REFLEXIVE | V@verb-after-clitics chystala=prepare:chystať_sa>verge | Vc pokarhať=rebuke | O [ svojho=my:svoj ] asistenta=assistant , | L2 keď=when-link | V2b som=AUXILIARY+i si=REFLEXIVE | V2@verb-after-clitics všimla=notice | O2 vlastnú=own chybu=mistake .
      also:
        - (T Vb V O Vc / V Vb T Vc O) , L2 V2b V2 O2 / L2 V2b V2 O2 , T Vb V Vc O
        - L2 V2b V2 O2 , (T Vb V O Vc / V Vb T Vc O)
      not: pokarhať > pokarhala / pokarhám / pokarhanie @verb-form-after(chystať_sa,INFINITIVE)
    on-the-verge.4:
      say: T po=after rokoch=year+PLURAL dohadov=of+conjecture+PLURAL | V sú=be | S vedci=scientist+PLURAL | C na=on prahu=verge:prah@on-the-verge-with(na_prahu) rozlúštenia=unravel+VERBAL_NOUN záhady=mystery .
      also:
        - S V (T C) / T S V C
        - S T V C
    on-the-verge.5:
      say: V bola=be+she | M z=from>by tej=that správy=news | C taká=such>so-degree nadšená=elated , | L2 že=that-clause | V2 mala=have+she>be+she | O2 slzy=tear+PLURAL | P2 na=on krajíčku=verge:krajíček@fixed-expression(mať_slzy_na_krajíčku) .
      also:
        - (V (M C) / M V C) , L2 (V2 (O2 P2) / O2 V2 P2)
        - C V M , L2 V2 O2 P2
    story.1:
      say: S Tom=tom | T už-už=about-to>verge | V zaspával=fall-asleep:zaspávať , | L2 keď=when-link | S2 jeho=his pes=dog | V2 začal=begin | M2 hystericky=hysterically | V2b štekať=bark .
    story.2:
      say: L2 keďže=because:keďže | O2@topic-before-comment zviera=animal | V2 nedokázal=not+can:dokázať>unable | V2b upokojiť=calm-verb , | M@manner-before-verb neochotne=reluctantly | O@pronoun-before-verb ho=he>it | V@verb-after-clitics nasledoval=follow+he | P do=to reštaurácie=restaurant .
    story.3:
      say: P v=in kuchyni=kitchen | Vb sa=REFLEXIVE | S pripálená=singe+PARTICIPLE utierka=towel:utierka na=on horúcom=hot sporáku=stove | V mala=have>be | T už-už=about-to | Vc vznietiť=catch-fire .
    story.4:
      say: M nebyť=not+be jeho=his hrdinského=heroic psa=dog , | S Tom=tom | Vb by=CONDITIONAL | V bol=be+PAST_PERFECT prišiel=lose:prísť_o | O o=about>PART všetko=everything .
    story.5:
      say: S hrdina=hero-brave | L@particle-second(však) však=however | O@topic-before-comment sporák=stove | V ignoroval=ignore | L2 a=and | M2@manner-before-verb túžobne=wistfully | V2 hľadel=gaze | O2 na=on>at chladničku=refrigerator .
      clauses: 2=main
  questions:
    - Čo sa malo už-už vznietiť? | Utierka. | Záves. | Jedálny lístok.
    - Čo psa v skutočnosti zaujímalo? | Chladnička. | Dym. | Mačka vonku.

economy:
  title: Úspornosť
  patterns:
    leaving-out-repeats:
      name: Vynechanie toho, čo sa opakuje
      shape:
        - S V O , S O
        - S V P , S P
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Odkazovanie podľa poradia
      shape:
        - prvý V C , druhý C
        - S a S V O , respektíve O
      notes: former-latter-with(prvý,druhý) respectively-with(respektíve) adjective-agrees
      forms:
        - ten prvý, tá prvá, to prvé
        - ten druhý, tá druhá, to druhé
  sentences:
    leaving-out-repeats.1:
      say: S niektorí=some:niektorý [ ľudia=people ] | V nachádzajú=find:nachádzať | O šťastie=happiness | P v=in spontánnosti=spontaneity , | S2 iní=other@repeat-left-out | P2 v=in starostlivo=carefully:starostlivo naplánovanej=plan-verb:naplánovať+PARTICIPLE rutine=routine .
      clauses: 2=main
      also:
        - (S O V / O V S) P , S2 P2
        - S V P O , S2 P2
      not: iní > iných / iným / inými @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: S [ moja=my ] mladšia=young+COMPARATIVE>younger-sister sestra=younger-sister:sestra | V má=have | O vlohy=knack | Ob na=for:na vedu=science | L2 a=and | S2 ja=i@repeat-left-out | O2 na=for:na varenie=cooking .
      clauses: 2=main
      also: S V O Ob , S2 O2 ~L2
      not: ja > mňa / mne @subject-case(NOMINATIVE) / ja má @verb-agrees
    leaving-out-repeats.3:
      say: S prvý=first kritik=critic | V nazval=call-name | O román=novel | C lyrickým=lyrical , | S2 druhý=second@repeat-left-out | C2 sentimentálnym=sentimental | L3 a=and | S3 tretí=third | C3 únavným=tedious .
      clauses: 2=main 3=main
      also:
        - (S O V / O V S) C , S2 C2 L3 S3 C3
        - (S (V O) / O V S) C , S2 C2 , S3 C3 ~L3
      not: únavným > únavný / únavného / únavne @complement-case(INSTRUMENTAL)
    leaving-out-repeats.4:
      say: M@topic-first na=to:na prezentáciu=presentation | Vb sme=AUXILIARY+we | V@verb-after-clitics vyhradili=allot | O dve=two hodiny=hour+PLURAL | L2 a=and@repeat-left-out | M2@topic-first na=to:na otázky=question+PLURAL | O2@focus-last len=only desať=ten minút=minute+PLURAL .
      clauses: 2=main
      also:
        - (M Vb V O / V Vb (O M) / O Vb V M) L2 (M2 O2)
        - (M Vb V O / V Vb (O M) / O Vb V M) , (M2 O2) ~L2
    leaving-out-repeats.5:
      say: V mohla=can+she | Vb predstierať=feign | O chorobu=illness , | L2 aby=so-that | V2b sa=REFLEXIVE | V2@verb-after-clitics vyhla=avoid:vyhnúť_sa | O2 porade=meeting+DATIVE , | L3 ale=but | V3 nechcela=not+want+she>not+choose+she@repeat-left-out .
      clauses: 3=main
      also:
        - V Vb O , L2 V2b O2 V2 , L3 V3 / L2 V2b (V2 O2) , V Vb O , L3 V3
        - V O Vb , L2 V2b V2 O2 , L3 V3
    former-and-latter.1:
      say: V mám=have+i | O mačku=cat a=and psa=dog , | S2 [ tá=that ] prvá=former-first@former-latter-with(prvá,druhý) | V2 je=be | C2 lenivá=lazy , | S3 [ ten=that ] druhý=latter | C3 energický=energetic .
      clauses: 2=main 3=main
      not: prvá > prvý / prvé / prvú @word-agrees-with(prvá,mačka)
    former-and-latter.2:
      say: S hlavná=main budova=building a=and prístavba=annex | V majú=have | O dvadsať=twenty , respektíve=respectively:respektíve@respectively-with(respektíve) dvanásť=twelve izieb=room+PLURAL .
      also: hlavná budova a prístavba majú dvadsať izieb, respektíve dvanásť.
      not: izieb > izby / izba / izbami @number-takes-form(dvanásť,GENITIVE)
    former-and-latter.3:
      say: L2 ak=if | V2b [ si=REFLEXIVE ] | V2@verb-after-clitics musím=must+i | V2c vybrať=choose | O2 medzi=between lichôtkami=flattery a=and úprimnou=candid kritikou=criticism , | V uprednostňujem=prefer+i | O to=that druhé=latter@former-latter-with(to_prvé,to_druhé) .
      also:
        - V O , L2 V2b V2 V2c O2
        - L2 V2b (V2 O2 V2c / O2 V2 V2c) , V O
    former-and-latter.4:
      say: S ich=their syn=son a=and dcéra=daughter | V študujú=study | O zoológiu=zoology , respektíve=respectively:respektíve@respectively-with(respektíve) antropológiu=anthropology .
      also: ich dcéra a syn študujú antropológiu, respektíve zoológiu.
    former-and-latter.5:
      say: V zvažovali=consider | Vb sme=AUXILIARY+we | O drevo=wood aj=also>both+and oceľ=steel , | L2 ale=but | S2 len=only [ tá=that ] druhá=latter@former-latter-with(to_prvé,tá_druhá) | V2 bola=be | C2 dostatočne=sufficiently odolná=durable .
      clauses: 2=main
      also:
        - V Vb O , L2 C2 V2 S2
        - O Vb V , L2 (S2 V2 C2 / C2 V2 S2)
      not: druhá > druhý / druhé / druhú @word-agrees-with(druhá,oceľ)
    story.1:
      say: S Tom=tom a=and Omar=omar | Vb sa=REFLEXIVE | V prihlásili=take-part:prihlásiť_sa | P do=into súťaže=contest vo=in varení=cooking polievky=soup , | S2 prvý=former-first | M2@manner-after-subject sebaisto=confidently , | S3 druhý=latter | M3@manner-after-subject omylom=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V priniesol=bring | O úctyhodnú=formidable zbierku=collection vzácnych=rare korenín=spice+PLURAL , | S2 Omar=omar | O2 jedinú=sole cibuľu=onion .
      clauses: 2=main
    story.3:
      say: M na=to:na úžas=amazement všetkých=everyone | V skončili=finish-rank | S kuchár=cook-noun a=and učiteľ=teacher | P na=on druhom=second , respektíve=respectively:respektíve prvom=first mieste=place .
    story.4:
      say: S zhrozený=aghast Omar=omar | V zistil=discover:zistiť , | L2 že=that-clause | R2 porotcom=judge-contest+PLURAL+DATIVE | V2 zaniesol=take-somewhere+he>carry+he | O2 Tomov=tom+POSSESSIVE náhradný=spare hrniec=pot .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V prijal=accept>be | O prehru=lose-game:prehra so=with>to sebou=self samým=EMPHASIS | M veľkoryso=magnanimous+ADVERBIAL , | L2 a=and tak=so:tak | V2b si=REFLEXIVE | S2 on=he | V2 nechal=keep | O2 medailu=medal | L3 a=and | S3 Omar=omar | O3 kvety=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Prečo Omar vyhral? | Omylom podal Tomovu polievku. | Použil vzácne koreniny. | Porotcovia milovali cibuľu.
    - Čo si Omar nechal? | Kvety. | Medailu. | Hrniec.

the-last-word:
  title: Posledné slovo
  patterns:
    conceding-then-returning:
      name: Niečo uznať a vrátiť sa k svojmu
      shape:
        - S síce V , ale V
        - je pravda , že S V , no S V
      notes: concede-return-with(síce,ale) contrast-with(no)
    all-the-more:
      name: Dôvod, ktorý všetko umocňuje
      shape:
        - S je o to C+ší , že S V
        - S V o to viac , že S V
      notes: all-the-more-with(o_to) form-needed(COMPARATIVE) fixed-pair(o_to,že)
  sentences:
    conceding-then-returning.1:
      say: S [ tá=that ] metóda=method | V je=be | X síce=admittedly@concede-return-with(síce,ale) | C zastaraná=outmoded , | L2 ale=but | T2 stále=still | V2 funguje=work-function+it | M2 lepšie=well+COMPARATIVE | M2b ako=than ktorákoľvek=whichever>any iná=other .
      clauses: 2=main
      also:
        - (S (V X) / X V S) C , L2 (T2 V2) M2 M2b
        - S V C , L2 (T2 V2) M2 M2b ~X
      not: ale > alebo / lebo / takže @fixed-pair(síce,ale)
    conceding-then-returning.2:
      say: V je=be | C pravda=truth>true@concede-return-with(je_pravda,no) , | L2 že=that-clause | S2 mnohé=many:mnohý úlohy=task+PLURAL | V2b sa=REFLEXIVE | V2 dajú=can:dať_sa | V2c automatizovať=automate , | L3 no=but:no | S3 ľudský=human úsudok=judgment | V3 zostáva=remain:zostávať | C3 prvoradý=paramount .
      clauses: 2=S 3=main
      also: V C , L2 V2b (S2 V2 V2c / V2 V2c S2) , L3 S3 V3 C3 / V C , L2 S2 V2b V2 V2c , L3 C3 V3 S3
    conceding-then-returning.3:
      say: V je=be+he | X síce=admittedly>may@concede-return-with(síce,ale) | C samotár=recluse , | L2 ale=but | T2 nikdy=never | V2 neodmietol=not+refuse+he | V2b pomôcť=help | R2 susedovi=neighbor+DATIVE .
      clauses: 2=main
      also:
        - ((V X) C / C X V) , L2 (T2 V2 (V2b R2) / R2 T2 V2 V2b / T2 R2 V2 V2b)
        - V C , L2 T2 V2 (V2b R2) ~X
        - (V X) C , L2 (V2b R2) T2 V2
      not: ale > alebo / lebo / preto @fixed-pair(síce,ale)
    conceding-then-returning.4:
      say: V uznávam=concede+i@concede-return-with(uznávam,ale) , | L2 že=that-clause | V2b si=AUXILIARY+you | V2@verb-after-clitics bol=be | C2 unavený=tired , | L3 ale=but | S3 to=that | V3 neospravedlňuje=not+excuse-verb | O3 tvoje=your pohŕdavé=disparaging poznámky=remark+PLURAL .
      clauses: 2=O 3=main
      also:
        - V , L2 V2b V2 C2 , L3 (O3 S3 V3 / V3 S3 O3)
        - V , L2 V2b V2 C2 , L3 S3 O3 V3
      not: že si bol > že bol si @clitic-second / aby si bol @that-clause-with(že) / že si bola @form-matches-listener
    conceding-then-returning.5:
      say: X samozrejme=of-course@concede-return-with(samozrejme,ale) , | V mali=have | Vb sme=AUXILIARY+we | O [ svoje=our:svoj ] pochybnosti=qualm+PLURAL , | L2 ale=but | C2@fixed-expression(faktom_zostáva) faktom=fact+INSTRUMENTAL | V2 zostáva=remain:zostávať , | L3 že=that-clause | S3 plán=plan | V3 vyšiel=succeed:vyjsť .
      clauses: 2=main 3=S2
      also:
        - (X , V Vb O / V Vb , X , O / X , O Vb V / O Vb , X , V) , L2 (C2 V2) , L3 S3 V3
        - X , V Vb O , L2 (C2 V2) , L3 V3 S3
    all-the-more.1:
      say: S jej=her úspech=success | V je=be | C o_to=all-the-more:o_to@all-the-more-with(o_to) pozoruhodnejší=remarkable+COMPARATIVE , | L2 že=that-clause>because | V2 nemala=not+have+she | O2 koho=someone:kto>nobody | V2b nasledovať=emulate .
      also:
        - C V S , L2 V2 O2 V2b
        - jej úspech je pozoruhodnejší o to, že nemala koho nasledovať.
      not: pozoruhodnejší > pozoruhodný / najpozoruhodnejší @form-needed(COMPARATIVE) / pozoruhodnejšia @adjective-agrees
    all-the-more.2:
      say: S ticho=silence | V bolo=be | C o_to=all-the-more:o_to@all-the-more-with(o_to) znepokojujúcejšie=unnerving+COMPARATIVE , | L2 že=that-clause>because | S2 dom=house | V2 bol=be | C2 plný=full detí=of+child+PLURAL .
      also: (S V C / C V S) , L2 (S2 V2) C2
    all-the-more.3:
      say: O@topic-first vašu=your:váš návštevu=visit-noun | Vb si=REFLEXIVE | V@verb-after-clitics vážim=value-verb+i | M o_to=all-the-more:o_to@all-the-more-with(o_to_viac) viac=more , | L2 že=that-clause>because | V2 ste=be+you:vy | C2 taká=such>so-degree zaneprázdnená=busy .
      also:
        - (V Vb O M / M Vb (V O)) , L2 V2 C2
        - O Vb M V , L2 V2 C2
      not: viac > veľa / veľmi / najviac @form-needed(COMPARATIVE)
    all-the-more.4:
      say: S [ tá=that ] chyba=mistake | V je=be | C o_to=all-the-more:o_to@all-the-more-with(o_to) paradoxnejšia=ironic:paradoxný+COMPARATIVE , | L2 že=that-clause>because | V2b sa=REFLEXIVE | V2@verb-after-clitics objavuje=appear:objavovať_sa+it | P2 v=in knihe=book o=about presnosti=accuracy .
      also: C V S , L2 V2b V2 P2
      not: že > aby / ako / než @fixed-pair(o_to,že)
    all-the-more.5:
      say: O@topic-first túto=this knižnicu=library | V potrebujeme=need+we | M o_to=all-the-more:o_to@all-the-more-with(o_to_viac) viac=more , | L2 že=that-clause>because | P2 v=in okolí=vicinity | S2 [ žiadna=none ] iná=other | V2@focus-last nie=not je=exist .
      also:
        - ((O V) M / M (V O)) , L2 (P2 S2 V2)
        - O M V , L2 (P2 S2 V2)
    story.1:
      say: T desať=ten rokov=year+PLURAL po=after príchode=arrive:príchod do=to>in mesta=town | V pozvala=invite | S Mia=mia | O všetkých=all svojich=her:svoj priateľov=friend+PLURAL | P na=to:na večeru=dinner .
    story.2:
      say: T často=often | Vb som=AUXILIARY+i | O vás=you-plural | X síce=admittedly | V nechala=let:nechať | Vc čakať=wait , | L2 ale=but | T2 dnes_večer=tonight | V2b som=AUXILIARY+i | V2@verb-after-clitics prišla=arrive | C2 prvá=first .
      clauses: 2=main
    story.3:
      say: S vaše=your:váš priateľstvo=friendship | V je=be | C o_to=all-the-more:o_to vzácnejšie=precious+COMPARATIVE , | L2 že=that-clause>because | V2b som=AUXILIARY+i | P2 sem=here:sem | V2 prišla=come | C2 ako=as cudzinka=stranger:cudzinka .
    story.4:
      say: M po=after>by tichej=tacit dohode=agreement | S nikto=nobody | V nespomenul=not+mention , | L2 že=that-clause | E2 jej=she+DATIVE>her | S2 Leo=leo | V2 posunul=set-clock:posunúť | O2 hodinky=watch-noun | M2 o=by:o hodinu=hour dopredu=ahead .
      clauses: 2=O
    story.5:
      say: X možno=perhaps>may | V nie=not ste=be+you:vy | T vždy=always | C dochvíľna=punctual , | Xb@address-last drahá=dear Mia=mia , | L2 ale=but | T2 vždy=always | V2b sa=REFLEXIVE | O2 na=on>for vás=you:vy | V2 oplatilo=be+worth:oplatiť_sa | V2c počkať=wait:počkať>wait-noun .
      clauses: 2=main
  questions:
    - Čo Mia oslavovala? | Desať rokov v meste. | Narodeniny. | Nový ateliér.
    - Prečo prišla prvá? | Leo jej posunul hodinky. | Prišla taxíkom. | Ostatní zablúdili.
