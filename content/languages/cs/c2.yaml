understatement:
  title: Zdrženlivě řečeno
  patterns:
    double-negative:
      name: Souhlas popřením opaku
      shape:
        - není ne+C , že S V
        - S není bez …
      notes: double-negative negation-with(ne-)
      forms:
        - možné → není nemožné
        - obvyklé → není neobvyklé
    dry-irony:
      name: Suchá ironie
      shape:
        - S není zrovna C
        - S je všechno , jen ne C
      notes: understatement-with(není_zrovna) understatement-with(stěží) understatement-with(jen_ne)
  sentences:
    double-negative.1:
      say: V@verb-before-object není=not+be | C neobvyklé=unusual@double-negative , | L2 že=that-clause | S2 ceny=price+PLURAL | T2 v=in>at tomto=this ročním=year:roční období=time:období | V2 kolísají=fluctuate .
      clauses: 2=S
      also: V C , L2 (S2 V2 T2 / T2 (S2 V2)) / L2 (S2 (T2 V2) / T2 (S2 V2)) , V C
      not: neobvyklé > neobvyklý / neobvyklá @form-needed(NEUTER) / neobvykle @word-for-this-sense(neobvyklé,neobvykle)
    double-negative.2:
      say: S váš=your:váš návrh=proposal | V není=not+be | C bez=without@double-negative předností=merit+PLURAL+GENITIVE , | L2 ale=but | V2 potřebuje=need+it | O2 realističtější=realistic+COMPARATIVE rozpočet=budget .
      clauses: 2=main
      also: S V C , V2 L2 O2
      not: předností > přednost / přednostmi / přednostem @preposition-takes-case(bez,GENITIVE)
    double-negative.3:
      say: S usmíření=reconciliation mezi=between oběma=both>two rodinami=family+PLURAL | V není=not+be | C nemožné=impossible@double-negative | T@focus-last ani=even:ani teď=now .
      also: S (V T) C / T V (S C) / T S V C
      not: není > je @negative-concord(ani) / nejsou @verb-agrees / ne je @form-of-word(je,není)
    double-negative.4:
      say: V nemohu=not+can+i | Vc říct=say , | L2 že=that-clause | V2 necítím=not+feel+i@double-negative | O2 [ žádnou=none ] nostalgii=nostalgia | M2 po=after>for [ svých=my:svůj ] studentských=student:studentský letech=year+PLURAL .
      clauses: 2=O
      also: V Vc , L2 M2 (V2 O2) / L2 V2 O2 M2 , (V Vc)
    double-negative.5:
      say: S rizika=risk+PLURAL tak=so-degree>such namáhavé=arduous cesty=journey+GENITIVE | E nám=we+DATIVE | V nejsou=not+be | C neznámá=not+familiar>unaware@double-negative .
      also: S E C V / V E C S
    dry-irony.1:
      say: V2 ztratit=lose+INFINITIVE | O2 tři=three deštníky=umbrella+PLURAL | T2 za=in:za [ jeden=one ] týden=week | V není=not+be | X zrovna=exactly:zrovna>hardly-ironic@understatement-with(není_zrovna) | C důkaz=proof neomylné=infallible paměti=memory+GENITIVE .
      clauses: 2=S
      also: (V2 (O2 T2) / T2 V2 O2) (V X) C
      not: neomylné paměti > neomylná paměť / neomylnou paměť / neomylnou pamětí @form-needed(GENITIVE)
    dry-irony.2:
      say: S náš=our hotel=hotel mezi=between letištěm=airport a=and dálnicí=highway | V byl=be+PAST | C všechno=everything>anything-but , jen=only>anything-but@understatement-with(jen_ne) ne=not klidný=tranquil .
      also: náš hotel mezi dálnicí a letištěm byl všechno, jen ne klidný.
      not: jen ne > ne jen / jen ani / jen než @fixed-expression(jen_ne)
    dry-irony.3:
      say: M soudě_podle=judging-by tvé=your zprávy=message | V není=not+be | S stručnost=brevity | X zrovna=exactly:zrovna@understatement-with(není_zrovna) | C tvoje=your největší=great-degree+SUPERLATIVE přednost=strong-point .
      also: M S (V X) C / S (V X) C , M / S (M V) X C
    dry-irony.4:
      say: S dvě=two mrkve=carrot+PLURAL a=and studená=cold brambora=potato | V nejsou=not+be | X zrovna=exactly:zrovna>hardly-ironic@understatement-with(nejsou_zrovna) | C opulentní=opulent večeře=dinner .
      also:
        - S X (V C)
        - studená brambora a dvě mrkve nejsou zrovna opulentní večeře.
      not: zrovna > rovně / rovnou / rovný @understatement-with(nejsou_zrovna)
    dry-irony.5:
      say: S její=her vysvětlení=explanation plné=full odborného=technical:odborný žargonu=jargon | V bylo=be+PAST | M pro=for začátečníka=beginner | C všechno=everything>anything-but , jen=only>anything-but@understatement-with(jen_ne) ne=not užitečné=helpful .
      also: S V C M / M V S C
    story.1:
      say: T po=after hodinách=hour+PLURAL usilovné=painstaking práce=work-noun | V naservíroval=serve:naservírovat+PAST | S Omar=omar | R Sáře=sara+DATIVE | O úplně=completely černý=black narozeninový=birthday:narozeninový dort=cake .
    story.2:
      say: C@emphasis-first mistrovské_dílo=masterpiece | S@clitic-second to=it | X zrovna=exactly:zrovna>hardly-ironic | V@focus-last není=not+be , | L2 ale=but | S2 prostředek=middle | V2 není=not+be | C2 zcela=entirely bez=without chuti=flavor .
      clauses: 2=main
    story.3:
      say: S rozhořčený=indignant Omar=omar | Vb se=REFLEXIVE | V pokusil=try+PAST | Vc ukrojit=cut:ukrojit | O plátek=slice | L2 a=and | S2 nůž=knife | V2b se=REFLEXIVE | V2 zlomil=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T potom=then | V dorazil=arrive+PAST | S Tom=tom | M s=with bezchybným=impeccable dortem=cake , | O2 který=RELATIVE | S2 Sára=sara | V2 objednala=order+PAST | T2 týden=week předem=beforehand .
      clauses: 2=in-M
    story.5:
      say: T po=after deseti=ten letech=year+PLURAL manželství=marriage , | X@aside-after-phrase můj=my milý=dear , | V nebyla=not+be+PAST | S tahle=this:tenhle pohroma=calamity | C zcela=wholly nečekaná=unexpected .
  questions:
    - Co se stalo, když se Omar pokusil ukrojit plátek? | Zlomil se nůž. | Spadl talíř. | Poranil si prst.
    - Proč Tom přinesl dort? | Sára ho objednala. | Omar volal o pomoc. | Zbyl v restauraci.

speeches:
  title: Projevy
  patterns:
    rhetorical-question:
      name: Otázka, která nečeká odpověď
      shape:
        - kdo z nás ne+V+l O ?
        - k čemu je S ?
        - jak bych mohl V+t O ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Vyvážené protiklady
      shape:
        - S V T , ale V T
        - S je C , kdežto S je C
      notes: parallel-halves contrast-with(ale) contrast-with(nýbrž)
  sentences:
    rhetorical-question.1:
      say: S kdo=who@rhetorical-question z=of>among nás=we | T nikdy=never | V nepodlehl=not+succumb+PAST | O pokušení=temptation+DATIVE | V2 odložit=postpone+INFINITIVE | O2 těžký=difficult úkol=task ?
      clauses: 2=in-O
      also: S (T V) O (V2 O2)
      not: nepodlehl > podlehl @negative-concord(nikdy) / nepodlehli / nepodlehneme @verb-agrees
    rhetorical-question.2:
      say: O co=what@rhetorical-question | Vb si=REFLEXIVE | Ob@pronoun-early o=about nás=we | V pomyslí=think:pomyslet_si+FUTURE | S potomci=posterity , | L2 jestliže=if:jestliže | V2 promrháme=squander+FUTURE+we | O2 všechno=everything , | O3 co=RELATIVE | V3b jsme=AUXILIARY+we | V3@verb-after-clitics zdědili=inherit+PAST ?
      clauses: 3=in-O2
      also: O Vb (Ob V S) , L2 V2 O2 , O3 V3b V3 / L2 V2 O2 , O3 V3b V3 , O Vb (Ob V S) / O Vb (Ob V S) , L2 O2 , O3 V3b V3 , V2
    rhetorical-question.3:
      say: C k=to:k>use-benefit čemu=what+DATIVE@rhetorical-question | V je=be | S velký=great-degree talent=talent | M@long-phrase-last bez=without vytrvalosti=tenacity | V2 dokončit=finish+INFINITIVE | O2 práci=work-noun ?
      clauses: 2=in-M
      also: C V S M O2 V2
      not: čemu > co / čeho / čím @preposition-takes-case(k,DATIVE)
    rhetorical-question.4:
      say: M jak=how@rhetorical-question | Vb bych=CONDITIONAL+i | V@verb-after-clitics mohla=can | Vc omlouvat=condone | O tak=so-degree>such bezcitné=callous chování=behavior | L2 a=and | X2 přesto=nevertheless | V2b si=REFLEXIVE+self | V2@verb-after-clitics říkat=say:říkat>call-name | C2 lékařka=doctor:lékařka ?
      clauses: 2=main
      also: M Vb V O Vc L2 X2 V2b V2 C2 / M Vb V (Vc O) L2 V2 V2b X2 C2
    rhetorical-question.5:
      say: X opravdu=really@rhetorical-question | V věříte=believe+you-plural , | L2 že=that-clause | S2 čistá=clean voda=water | V2 je=be | C2 jen=only zboží=commodity jako=like-similar každé=every>any jiné=other ?
      clauses: 2=O
      also: (X V) , L2 (S2 V2) C2
      not: každé jiné > každý jiný / každá jiná / každou jinou @noun-gender(zboží,NEUTER)
    balanced-opposites.1:
      say: S důvěra=trust-noun | Vb se=REFLEXIVE | V buduje=build | T mnoho=many let=year+GENITIVE , | L2 ale=but@parallel-halves | V2 ztrácí=lose:ztrácet | V2b se=REFLEXIVE | T2 během=during>in [ několika=a-few ] vteřin=second-time+PLURAL .
      clauses: 2=main
      also: S Vb (V T) , L2 (V2 V2b T2 / T2 V2b V2) / S Vb V T , V2 V2b L2 T2
      not: ale ztrácí se > ale se ztrácí @clitic-second / ale ztrácejí se / ale ztrácet se @verb-agrees
    balanced-opposites.2:
      say: S sláva=fame | V je=be | C hlučná=loud:hlučný a=and pomíjivá=ephemeral , | L2 kdežto=whereas@parallel-halves | S2 opravdové=genuine přátelství=friendship | V2 [ je=be ] | C2 tiché=quiet a=and trvalé=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S V2 C
        - sláva je pomíjivá a hlučná, kdežto opravdové přátelství je trvalé a tiché.
        - sláva je pomíjivá a hlučná, kdežto opravdové přátelství je tiché a trvalé.
        - sláva je hlučná a pomíjivá, kdežto opravdové přátelství je trvalé a tiché.
      not: tiché a trvalé > tichá a trvalá / tichý a trvalý / tiší a trvalí @noun-gender(přátelství,NEUTER)
    balanced-opposites.3:
      say: V nepřišli=not+come+PAST | Vb jsme=AUXILIARY+we | Vc oplakávat=lament | O minulost=past-noun , | L2 nýbrž=but-rather@parallel-halves | V2 připravit=prepare:připravit_se | V2b se=REFLEXIVE | O2 na=for:na budoucnost=future .
      clauses: 2=main
      also: V Vb (Vc O) , L2 (V2 V2b) O2
      not: nepřišli jsme > přišli jsme @fixed-pair(ne-,nýbrž) / nejsme přišli @past-negation-with(nepřišli) / jsme nepřišli @clitic-second
    balanced-opposites.4:
      say: P v=in samotě=solitude | Vb jsem=AUXILIARY+i se=REFLEXIVE | V@verb-after-clitics naučil=learn+PAST | Vc rozumět=understand | O sobě=self:sebe+DATIVE | L2 a=and@parallel-halves | P2 ve=in společnosti=companionship | V2 [ rozumět=understand ] | O2 druhým=other:druhý+PLURAL+DATIVE .
      clauses: 2=main
      also: V Vb P Vc O L2 P2 V2 O2 / Vc O Vb V P L2 V2 O2 P2 / P2 Vb V Vc O2 L2 P V2 O
      not: sobě > sebe / sebou / se @verb-takes-case(rozumět,DATIVE)
    balanced-opposites.5:
      say: M s=with každým=every novým=new přítelem=friend | Vb se=REFLEXIVE | S naše=our smutky=sorrow+PLURAL | V zmenšují=diminish:zmenšovat_se | L2 a=and@parallel-halves | S2 [ naše=our ] radosti=joy+PLURAL | V2b [ se=REFLEXIVE ] | V2 množí=multiply .
      clauses: 2=main
      also: M Vb V S L2 V2 V2b S2 / S Vb (M V) L2 S2 V2b V2 / M Vb S2 V2 L2 S V2b V
    story.1:
      say: S město=town | V plánovalo=plan-verb+PAST | Vc zbourat=demolish | O zchátralý=derelict starý=old most=bridge , | L2 a_tak=so:a_tak | S2 pan_Silva=mr-silva | V2 vstal=stand-up+PAST , | L3 aby=so-that | V3 promluvil=speak:promluvit .
      clauses: 2=main 3=under-2
    story.2:
      say: S kdo=who>which z=of vás=you-plural | Vb se=REFLEXIVE | T jako=as dítě=child | V neučil=not+learn:učit_se+PAST | P z=from toho=that mostu=bridge | Vc rybařit=fish-verb ?
    story.3:
      say: S on=he>it | V podpíral=support:podpírat+PAST | O@parallel-halves nás=we | T v=in našem=our mládí=youth | L2 a=and | S2 my=we | V2 musíme=must | V2c podepřít=support:podepřít | O2@parallel-halves jeho=he>it | T2 v=in jeho=its stáří=old-age .
      clauses: 2=main
    story.4:
      say: T po=after bouřlivém=resounding potlesku=applause | Vb se=REFLEXIVE | S někdo=someone | V zeptal=ask+PAST , | T2 jak_dlouho=how-long | V2b by=CONDITIONAL | V2@verb-after-clitics trvalo=take-time | V2c naplánovat=plan-verb:naplánovat | O2 opravy=repair-noun+PLURAL .
      clauses: 2=O
    story.5:
      say: S pan_Silva=mr-silva | V vytáhl=take-out+PAST>take | P z=from tašky=bag | O precizní=meticulous výkresy=technical-drawing+PLURAL , | O2 které=RELATIVE | V2 dokončil=finish+PAST+he | T2 o=by:o dvacet=twenty let=year+GENITIVE dříve=earlier .
      clauses: 2=in-O
  questions:
    - Co pan Silva posluchačům připomněl? | Jak se učili rybařit. | Jak chodili do školy. | Velkou povodeň.
    - Co měl v tašce? | Výkresy k opravám. | Fotografie své ženy. | Kámen z mostu.

contracts:
  title: Smlouvy
  patterns:
    rights-and-duties:
      name: Práva a povinnosti
      shape:
        - S je oprávněn V+t O
        - S je povinen V+t O
        - S má právo V+t O
      notes: formal-right-with(je_oprávněn) formal-duty-with(je_povinen) adjective-agrees
      forms:
        - povinen, povinna, povinni
        - oprávněn, oprávněna, oprávněni
    remote-condition:
      name: Pamatujeme na nepravděpodobný případ
      shape:
        - V+-li S O , S V
        - pokud by S V+l , V+l by O
        - v případě … V S O
      notes: remote-condition-with(-li) remote-condition-with(pokud_by)
      forms:
        - jestliže nesplní → nesplní-li
        - jestliže nesplatíte → nesplatíte-li
  sentences:
    rights-and-duties.1:
      say: S nájemce=tenant | V je=be | C oprávněn=entitled@formal-right-with(je_oprávněn) | Vc užívat=use:užívat | O zahradu=garden | L2 a=and | V2 [ je=be ] | C2 povinen=obliged@formal-duty-with(je_povinen) | O3@pronoun-before-verb ji=she>it | V3@verb-after-clitics udržovat=maintain .
      clauses: 2=main 3=in-C2
      also: S V C (O Vc) L2 V2 C2 (O3 V3) / S V C2 (V3 O) L2 V2 C (O3 Vc)
      not: povinen > povinna / povinni / povinně @adjective-agrees
    rights-and-duties.2:
      say: S všichni=all zaměstnanci=employee+PLURAL | V jsou=be | C povinni=obliged>require@formal-duty-with(jsou_povinni) | Vc dodržovat=adhere | O přísná=stringent bezpečnostní=safety:bezpečnostní pravidla=rule+PLURAL laboratoře=laboratory+GENITIVE .
      also: O V C Vc S
      not: povinni > povinen / povinna / povinno @adjective-agrees
    rights-and-duties.3:
      say: S smlouva=contract | V stanoví=stipulate@formal-duty-with(stanoví) , | L2 že=that-clause | O2@topic-first každou=every fakturu=invoice | V2 musíme=must+we | V2c uhradit=pay:uhradit | T2 do=within třiceti=thirty dnů=day+GENITIVE .
      clauses: 2=O
      also: S V , L2 (V2 (O2 V2c T2) / T2 V2 V2c O2 / O2 V2 T2 V2c)
    rights-and-duties.4:
      say: M jako=as jediná=sole dědička=beneficiary:dědička | V máte=have+you | O právo=right-entitlement@formal-right-with(mít_právo) | O2@topic-first dědictví=inheritance | V2@focus-last přijmout=accept , nebo=or odmítnout=refuse .
      clauses: 2=in-O
      also:
        - (M V) O (O2 V2)
        - jako jediná dědička máte právo dědictví odmítnout, nebo přijmout.
        - jako jediná dědička máte právo odmítnout, nebo přijmout dědictví.
    rights-and-duties.5:
      say: S každý=every účastník=participant | V má=have | O právo=right-entitlement@formal-right-with(mít_právo) na=to:na anonymitu=anonymity , | O2 kterou=RELATIVE | V2 jsou=be>have | S2 výzkumníci=researcher+PLURAL | C2 povinni=obliged>duty | V2c chránit=protect .
      clauses: 2=in-O
      also: S V O , O2 (S2 V2 C2 V2c / V2 C2 (S2 V2c))
      not: na anonymitu > k anonymitu / pro anonymitu @verb-takes-preposition(právo,na) / na anonymita @preposition-takes-case(na,ACCUSATIVE)
    remote-condition.1:
      say: L2 pokud=if:pokud@remote-condition-with(pokud_by) | V2b by=CONDITIONAL | S2 kterákoli=any:kterýkoli strana=party-contract | V2 nesplnila=not+fulfill>fail-to+fulfill | O2 [ své=its:svůj ] smluvní=contractual závazky=obligation+PLURAL , | S dohoda=agreement | T okamžitě=immediately | V zanikne=end-verb:zaniknout+FUTURE .
      also:
        - L2 V2b S2 (V2 O2) , S (T V) / S (T V) , L2 V2b S2 (V2 O2)
        - L2 V2b S2 V2 O2 , V (S T)
      not: nesplnila > nesplnit @verb-form-after(by,PARTICIPLE) / nesplnilo / nesplnil @verb-agrees-gender
    remote-condition.2:
      say: V2@word-before-word(nesplatíte,-li) nesplatíte=not+repay+you>fail-to+repay+you | L2@particle-second(-li) ~-li=if:-li@remote-condition-with(-li) | O2 půjčku=loan | T2 včas=on-time , | V budou=FUTURE | Vc narůstat=accrue | S@new-subject-last další=additional úroky=interest-money+PLURAL .
      also: V2 L2 (O2 T2) , (V-Vc S) / (V-Vc S) , V2 L2 (O2 T2)
      not: nesplatíte > nesplatit @verb-agrees / nesplatíš @form-matches-listener / ne splatíte @negative-in-verb
    remote-condition.3:
      say: M v=in nepravděpodobném=unlikely případě=case@remote-condition-with(v_případě) sporu=dispute+GENITIVE | V zprostředkuje=mediate+FUTURE | O dohodu=agreement>mediate | S@new-subject-last nezávislá=independent odbornice=expert:odbornice .
      also: M (S V O / O V S) / (S V O / O V S) M / S (M V) O / O M V S
      not: sporu > spor / sporem / spory @form-needed(GENITIVE)
    remote-condition.4:
      say: L2 pokud=if:pokud@remote-condition-with(pokud_by) | V2b by=CONDITIONAL | V2@verb-after-clitics vznikla=arise | S2@new-subject-last [ jakákoli=any ] pochybnost=doubt-noun o=about pravosti=authenticity obrazu=painting+GENITIVE , | V vrátíme=refund-verb+FUTURE+we | O plnou=full>whole cenu=price .
      also:
        - V O , L2 V2b V2 S2 / L2 V2b S2 V2 , V O
        - pokud by o pravosti obrazu vznikla jakákoli pochybnost, vrátíme plnou cenu.
    remote-condition.5:
      say: L2 pokud=if:pokud@remote-condition-with(pokud_by) | V2b by=CONDITIONAL | S2 kupující=buyer+PLURAL | O2@topic-before-comment od=from:od prodeje=sale | V2 odstoupili=withdraw , | M@manner-before-verb nenávratně=irrevocably | Vb by=CONDITIONAL+they | V@verb-after-clitics přišli=forfeit | O o=forfeit+PART [ svou=their:svůj ] zálohu=deposit .
      also: L2 V2b S2 (O2 V2) , (M Vb V O / V Vb (M O) / O Vb (M V)) / (M Vb V O / V Vb (M O)) , L2 V2b S2 (O2 V2) / S2 Vb (M V) O , L2 V2b (O2 V2)
    story.1:
      say: L2 než=before:než | S2 pan_Silva=mr-silva | V2 nechal=leave-behind+PAST | O2 svou=his:svůj kočku=cat | P2 u=at>with Mii=mia , | V předal=hand-verb+PAST | R jí=she+DATIVE | O podrobnou=detailed smlouvu=contract .
    story.2:
      say: S kočka=cat | V má=have>be | O nárok=right-entitlement:nárok>entitled na=to:na pohovku=sofa | L2 a=and | S2 vy=you:vy | V2 jste=be | C2 povinna=obliged | V2c podávat=serve | O2 snídani=breakfast | T2 v=at:v pět=five .
      clauses: 2=main
    story.3:
      say: L2 pokud=if:pokud | V2b byste=CONDITIONAL+you se=REFLEXIVE | V2@verb-after-clitics neprobudila=not+wake-up>fail-to+wake-up , | S kočka=cat | T bez=without prodlení=delay:prodlení | V vznese=express:vznést+FUTURE | O stížnost=grievance .
    story.4:
      say: S Mia=mia | M svědomitě=diligently | V poslouchala=obey+PAST | L2 a=and | T2 za=for:za celý=whole týden=week | T2b ani=even:ani>never jednou=once>never | V2 nepřišla=not+come+PAST>be | T2c pozdě=late-adv>late .
      clauses: 2=main
    story.5:
      say: L2 když=when-link | V2b se=REFLEXIVE | S2 pan_Silva=mr-silva | V2 vrátil=return+PAST , | S její=her užaslí=astonished klienti=client+PLURAL | O ho=he | V prosili=beg+PAST , | L3 aby=so-that | O3@topic-first smlouvu=contract | V3 prodloužil=prolong .
  questions:
    - Co Mii ukládala smlouva? | Podávat v pět snídani. | Zalévat zahradu. | Každý večer zavolat.
    - Proč klienti chtěli, aby smlouva platila dál? | Mia byla konečně dochvilná. | Mia snížila ceny. | Rádi si hráli s kočkou.

research:
  title: Výzkum
  patterns:
    to-what-extent:
      name: Do jaké míry něco platí
      shape:
        - S V , do jaké míry S V O
        - S V C do té míry , do jaké V O
      notes: extent-with(do_jaké_míry) extent-with(nakolik) question-word-first
    denying-an-inference:
      name: Odmítáme ukvapený závěr
      shape:
        - S neznamená , že S V O
        - z toho nevyplývá , že V O
      notes: deny-inference-with(neznamená) deny-inference-with(nevyplývá) that-clause-with(že)
  sentences:
    to-what-extent.1:
      say: S studie=study-noun | V zkoumá=examine , | M2 do=to jaké=which:jaký míry=extent@extent-with(do_jaké_míry) | S2 nedostatek=lack-noun spánku=sleep-noun+GENITIVE | V2 ovlivňuje=affect | O2 kognitivní=cognitive schopnosti=ability+PLURAL .
      clauses: 2=O
      also: S V , M2 (V2 (S2 O2) / O2 V2 S2)
      not: jaké míry > jakou míru / jaká míra / jaké míře @preposition-takes-case(do,GENITIVE)
    to-what-extent.2:
      say: T zatím=yet:zatím | V nevíme=not+know+we , | M2@opener-first(nakolik) nakolik=to+which+extent:nakolik@extent-with(nakolik) | S2 hluk=noise | V2 ztěžuje=hinder | O2 komunikaci=communication mezi=between velrybami=whale+PLURAL .
      clauses: 2=O
      also: (T V) , M2 (S2 V2) O2 / M2 (S2 V2) O2 , T V / T V , M2 O2 V2 S2
    to-what-extent.3:
      say: S hypotéza=hypothesis | V je=be | C užitečná=useful | M jen=only do=to té=that míry=extent@extent-with(do_té_míry) , | M2 do=to jaké=RELATIVE | O2 ji=she>it | V2@verb-after-clitics lze=can:lze+IMPERSONAL | V2c ověřit=test-verb .
      clauses: 2=in-M
      also: (S V C / C V S) M , M2 O2 (V2 V2c)
      not: do jaké ji lze > do jaké lze ji @clitic-second / do jakou ji lze / do jaká ji lze @preposition-takes-case(do,GENITIVE)
    to-what-extent.4:
      say: V podcenila=underestimate+PAST | Vb jsem=AUXILIARY+i , | M2 do=to jaké=which:jaký míry=degree@extent-with(do_jaké_míry) | V2 mohou=can | S2 mé=my [ vlastní=own ] předsudky=preconception+PLURAL | V2c zkreslit=skew | O2 výsledky=result+PLURAL .
      clauses: 2=O
      also: V Vb , M2 ((V2 S2) (V2c O2) / V2 O2 V2c S2)
    to-what-extent.5:
      say: M do=to jaké=which:jaký míry=extent@extent-with(do_jaké_míry) | V závisí=depend | S přesnost=accuracy vašich=your:váš předpovědí=forecast+GENITIVE | O na=on místních=local meteorologických=meteorological datech=data ?
      also: M (S V O / V O S)
      not: do jaké míry > k jaké míry / do jakou míru / do co míry @fixed-expression(do_jaké_míry)
    denying-an-inference.1:
      say: S korelace=correlation mezi=between dvěma=two věcmi=thing+PLURAL | V neznamená=not+mean@deny-inference-with(neznamená) , | L2 že=that-clause | S2 jedna=one | V2 způsobuje=cause:způsobovat | O2 druhou=other:druhý .
      clauses: 2=O
      also: S V , L2 S2 O2 V2
      not: že > co / aby / jestli @that-clause-with(že)
    denying-an-inference.2:
      say: S [ to=that:to ] , | L2 že=that-clause>because | O2@topic-first teorii=theory | V2 podporuje=support | S2@new-subject-last významný=eminent profesor=professor , | X [ ještě=yet>only ] | V neznamená=not+mean@deny-inference-with(neznamená) , | L3 že=that-clause | V3 je=be+it | C3 správná=correct .
      clauses: 2=in-S 3=O
      also: S , L2 S2 (V2 O2) , X V , L3 V3 C3
    denying-an-inference.3:
      say: S změna=change-noun | V je=be | C téměř=almost nepostřehnutelná=imperceptible , | L2 ale=but | M2@topic-first z=from toho=that:to | V2 nevyplývá=not+follow-logically@deny-inference-with(nevyplývá) , | L3 že=that-clause | O3 ji=she>it | V3@verb-after-clitics můžeme=can+we | V3c ignorovat=ignore .
      clauses: 2=main 3=S2
      also: S V C , (L2 V2 M2 / M2 L2 V2 / V2 M2 L2) , L3 O3 V3 V3c
      not: z toho > z to / z tím @preposition-takes-case(z,GENITIVE) / od toho @verb-takes-preposition(vyplývat,z)
    denying-an-inference.4:
      say: S [ to=that:to ] , | L2 že=that-clause | V2b se=REFLEXIVE | S2 tyto=this artefakty=artifact+PLURAL | V2 našly=find+PAST | P2 zde=here:zde , | V nedokazuje=not+prove@deny-inference-with(nedokazuje) , | L3 že=that-clause | P3 zde=here:zde | V3 byly=be+PAST+they | V3c vyrobeny=make:vyrobit+PASSIVE .
      clauses: 2=in-S 3=O
      also: S , L2 V2b (S2 V2 P2) , V , L3 (P3 V3 V3c / V3 (V3c P3))
    denying-an-inference.5:
      say: M@topic-first z=from tak=so-degree>such chabých=meager důkazů=evidence | V nelze=not+can:lze+one-general@deny-inference-with(nelze_vyvodit) | Vc vyvodit=conclude , | L2 že=that-clause | S2 tato=this přídatná_látka=food-additive | V2 je=be | C2 neškodná=harmless .
      clauses: 2=O
      also: (M V Vc / V (M Vc)) , L2 (S2 V2) C2 / L2 (S2 V2) C2 , (M V) Vc
      not: vyvodit > vyvodí / vyvodil / vyvozeno @verb-form-after(nelze,INFINITIVE)
    story.1:
      say: S Nina=nina | V měřila=measure+PAST , | M2 do=to jaké=which:jaký míry=extent | S2 barva=color | V2 ovlivňuje=influence-verb | O2 chování=behavior včel=bee+GENITIVE .
      clauses: 2=O
    story.2:
      say: S její=her výsledky=result+PLURAL | Vb se=REFLEXIVE | V zdály=seem+PAST | C jednoznačné=unequivocal , | L2 protože=because | S2 téměř=almost každá=every včela=bee | V2 letěla=fly+PAST | P2 k=to:k modrým=blue květinám=flower+PLURAL u=at>next-to Sářina=sara+POSSESSIVE plotu=fence .
    story.3:
      say: S to=that:to>fact , | L2 že=that-clause | V2b se=REFLEXIVE | P2 tam=there | V2 shromažďují=gather+they , | V nedokazuje=not+prove , | L3 že=that-clause | V3 dávají_přednost=prefer+they | O3 modré=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V ukázalo=turn-out+PAST | Vb se=REFLEXIVE , | L2 že=that-clause | S2 Sářina=sara+POSSESSIVE malá=small dcera=daughter | R2 včelám=bee+PLURAL+DATIVE | M2 tajně=surreptitiously | V2 podávala=serve+PAST | O2 vodu=water s=with cukrem=sugar .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V přepracovala=revise+PAST | O svou=her:svůj metodiku=methodology | L2 a=and | P2 v=in publikovaném=publish:publikovat+PARTICIPLE článku=article | V2 poděkovala=thank+PAST | R2 své=her:svůj nejmladší=young+SUPERLATIVE kolegyni=colleague:kolegyně .
      clauses: 2=main
  questions:
    - Proč se včely shromažďovaly u plotu? | Jedno dítě jim dávalo vodu s cukrem. | Dávaly přednost modrým květinám. | Nefoukal tam vítr.
    - Komu Nina v článku poděkovala? | Sářině dceři. | Svému profesorovi. | Panu Silvovi.

diplomacy:
  title: Diplomacie
  patterns:
    softened-disagreement:
      name: Zdvořilý nesouhlas
      shape:
        - možná se mýlím , ale S V O
        - nejsem si jistý , že V
        - ne+V+l by S ?
      notes: soften-with(možná) soften-with(poněkud) soften-with(by)
    tactful-refusal:
      name: Taktní odmítnutí
      shape:
        - ačkoli V O , musím V+t
        - rád bych V+l O , ale bohužel V
      notes: tactful-refusal-with(bohužel) tactful-refusal-with(obávám_se) although-with(ačkoli)
  sentences:
    softened-disagreement.1:
      say: X@comment-first při_vší_úctě=with-all-due-respect | Vb si=REFLEXIVE | V@verb-after-clitics říkám=wonder+i@soften-with(říkám_si) , | L2 zda=whether:zda | V2b by=CONDITIONAL | S2 tato=this taktika=tactic | V2 nemohla=not+may>may | V2c být=be | C2 poněkud=somewhat@soften-with(poněkud) kontraproduktivní=counterproductive .
      clauses: 2=O
      also: (X , V Vb / V Vb X) , L2 V2b S2 V2 V2c C2 / (X Vb V / X , V Vb) , L2 V2b V2 V2c S2 C2
      not: zda > pokud @word-for-this-sense(zda,pokud) / jestliže / aby @indirect-question-with(zda)
    softened-disagreement.2:
      say: V chápu=understand:chápat+i | O tvé=your rozladění=frustration , | L2 ale=but | V2 nejsem=not+be+i@soften-with(nejsem_si_jistý) | V2b si=REFLEXIVE | C2 jistý=certain , | L3 že=that-clause | V3 jednal=act+PAST+he | M3 ve=in>because-of zlém_úmyslu=malice .
      clauses: 2=main 3=O2
      also: (V O) , (L2 V2 V2b / V2 V2b L2) C2 , L3 V3 M3
      not: nejsem si > si nejsem @clitic-second / nejsem se / nejsem sebe @fixed-expression(být_si_jistý)
    softened-disagreement.3:
      say: X dost_možná=quite-possibly | V máš=have+you>be+you | O pravdu=truth>right-person , | L2 ale=but | V2 nepomohl=not+help@soften-with(nepomohl_by) | V2b by=CONDITIONAL | O2 nám=we+DATIVE | M2 víc=more | S2@new-subject-last smířlivější=conciliatory+COMPARATIVE tón=tone ?
      clauses: 2=main
      also: (X V) O , L2 (V2 V2b O2 (M2 S2) / S2 V2b O2 V2 M2)
      not: nepomohl by nám > by nám nepomohl @clitic-second / nepomohl nám by @clitic-cluster / nepomohl by nás @verb-takes-case(pomoct,DATIVE)
    softened-disagreement.4:
      say: V vidíme=see+we | O [ tu=that ] záležitost=matter | M poněkud=somewhat>slightly@soften-with(poněkud) jinak=differently , | L2 protože=because | S2 ziskovost=profitability | V2 není=not+be | C2 naší=our jedinou=sole starostí=concern+INSTRUMENTAL .
      also:
        - (V O) M , L2 (S2 V2 C2 / C2 V2 S2) / L2 S2 V2 C2 , (V O) M
        - vidíme tu záležitost poněkud jinak, protože ziskovost není jedinou naší starostí.
    softened-disagreement.5:
      say: X možná=perhaps@soften-with(možná) | Vb se=REFLEXIVE | V@verb-after-clitics mýlím=mistaken:mýlit_se+i , | L2 ale=but | V2 nezdá=not+seem | V2b se=REFLEXIVE , | L3 že=that-clause | V3b by=CONDITIONAL | S3 tato=this čísla=figure-number+PLURAL | V3 dokládala=substantiate | O3 vaše=your:váš tvrzení=claim-noun .
      clauses: 2=main 3=S2
      also: X Vb V , (L2 V2 V2b / V2 V2b L2) , L3 V3b S3 (V3 O3)
    tactful-refusal.1:
      say: L2 ačkoli=although:ačkoli | V2 oceňuji=appreciate+i | O2 vaši=your:váš velkorysou=generous nabídku=proposition , | V obávám=fear-verb:obávat_se+i>regret+i@tactful-refusal-with(obávám_se) | Vb se=REFLEXIVE , | L3 že=that-clause | O3 [ ji=she>it ] | V3 musím=must+i | V3c odmítnout=decline .
      clauses: 3=O
      also: L2 O2 V2 , V Vb , L3 O3 V3 V3c / V Vb , L3 O3 V3 V3c , L2 (V2 O2)
      not: obávám se > se obávám @clitic-second / obávám / obávám si @reflexive-verb(se)
    tactful-refusal.2:
      say: V litujeme=regret+we@tactful-refusal-with(litujeme) , | L2 že=that-clause | T2 letos=this+year | V2 nejsme=not+be+we | C2 schopni=able | V2c dotovat=subsidize | O2 váš=your:váš festival=festival .
      clauses: 2=O
      also: V , L2 ((T2 V2) C2 (V2c O2) / O2 (T2 V2) C2 V2c / V2 C2 (T2 V2c O2) / T2 O2 V2 C2 V2c)
      not: schopni > schopen / schopna / schopně @adjective-agrees
    tactful-refusal.3:
      say: V jsem=be+i | C dojatá=touched | M vaší=your:váš důvěrou=trust-noun+by , | L2 ale=but | M2@comment-first raději=prefer:raději@tactful-refusal-with(raději_bych) | V2b bych=CONDITIONAL+i | V2@verb-after-clitics nevystupovala=not+act:vystupovat | C2 jako=as prostřednice=intermediary:prostřednice .
      clauses: 2=main
      also: (V (C M) / M V C) , L2 (M2 V2b (V2 C2) / C2 V2b M2 V2)
    tactful-refusal.4:
      say: M@comment-first rád=gladly | Vb bych=CONDITIONAL+i | O@topic-before-comment [ tu=that ] antologii=anthology | V@focus-last redigoval=edit , | L2 ale=but | X2 bohužel=unfortunately@tactful-refusal-with(bohužel) | V2 mám=have+i>be+my | O2 plný=full diář=schedule:diář .
      clauses: 2=main
      also: (M Vb (O V) / O Vb (M V)) , (L2 (X2 V2) / X2 (L2 V2)) O2
      not: rád bych > ráda bych @form-matches-speaker / bych rád @clitic-second / rádi bych @adjective-agrees
    tactful-refusal.5:
      say: L2 ačkoli=although:ačkoli | V2b se=REFLEXIVE | V2@verb-after-clitics nebráníme=not+averse:bránit_se+we | O2 budoucí=future-adj spolupráci=collaboration+DATIVE , | O@topic-first tyto=this podmínky=terms | X bohužel=unfortunately@tactful-refusal-with(bohužel) | V nemůžeme=not+can+we | Vc přijmout=accept .
      also: L2 V2b (V2 O2) , (O X (V Vc) / X (V (O Vc) / O (V Vc)) / V X (O Vc)) / (O X (V Vc) / X V (O Vc)) , L2 V2b (V2 O2)
    story.1:
      say: S Omar=omar , | S2 který=RELATIVE | V2b se=REFLEXIVE+self | V2 považoval=consider-regard+PAST | C2 za=as:za kytarového=guitar:kytarový virtuosa=virtuoso , | V nabídl=offer+PAST , | L3 že=that-clause | V3 bude=FUTURE | T3 každý=every večer=evening | V3c hrát=play-music | P3 v=in Tomově=tom+POSSESSIVE restauraci=restaurant .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 ačkoli=although:ačkoli | V2b si=REFLEXIVE | V2@verb-after-clitics vážím=value-verb+i | O2 tvé=your nabídky=offer-noun , | V nemohl=not+can | Vb bych=CONDITIONAL+i | O tvou=your rodinu=family | Vc připravit=deprive | Ob o=of:o tvou=your společnost=companionship .
    story.3:
      say: S to=that:to | V je=be | M od=from:od>of tebe=you | C ohleduplné=thoughtful , | L2 ale=but | X2 možná=perhaps | O2@topic-before-comment naši=our oběť=sacrifice | M2 trochu=slightly | V2@focus-last přeceňuješ=overestimate+you .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T nakonec=finally:nakonec | V přiznal=confess+PAST , | L2 že=that-clause | S2 Omarovy=omar+POSSESSIVE teskné=melancholy písně=song+PLURAL | T2 jednou=once | V2 rozplakaly=cry:rozplakat+CAUSATIVE+PAST | O2 dva=two zákazníky=customer+PLURAL .
      clauses: 2=O
    story.5:
      say: T teď=now | S Omar=omar | V hraje=play-music | Tb jen=only před=before>at zavírací_dobou=closing-time | L2 a=and | S2 hosté=guest+PLURAL | V2b se=REFLEXIVE | T2 do=within několika=a-few minut=minute | V2 rozejdou=disperse .
      clauses: 2=main
  questions:
    - Proč Tom nejdřív odmítl? | Omarovy písně rozplakaly zákazníky. | Omar chtěl příliš mnoho peněz. | Restaurace byla příliš malá.
    - Kdy teď Omar hraje? | Před zavírací dobou. | Při obědě. | Jen o narozeninách.

literature:
  title: Literatura
  patterns:
    setting-a-scene:
      name: Líčíme scénu
      shape:
        - P V+l S
        - S V+l P a P V+l S
      notes: imperfective-for-ongoing place-first new-subject-last
    foreshadowing:
      name: Náznak toho, co přijde
      shape:
        - S netušil , že S V O
        - S měl V+t O
      notes: foreshadow-with(měl) foreshadow-with(netušil) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S jezero=lake | Vb se=REFLEXIVE | V třpytilo=shimmer+PAST@imperfective-for-ongoing | P v=in měsíčním_svitu=moonlight | L2 a=and | P2 údolím=valley+through | V2b se=REFLEXIVE | V2@verb-before-new-subject rozléhal=echo-verb+PAST | S2@new-subject-last vzdálený=distant zvon=bell .
      clauses: 2=main
      also: (S Vb (V P) / P Vb (V S)) L2 (P2 V2b V2 S2 / S2 V2b (V2 P2))
      not: třpytilo > třpytil / třpytila / třpytily @noun-gender(jezero,NEUTER)
    setting-a-scene.2:
      say: P na=on>at konci=end sadu=orchard+GENITIVE | V@verb-before-new-subject stál=stand+PAST@imperfective-for-ongoing | S@new-subject-last strohý=austere dům=house s=with vratkým=rickety dřevěným=wooden schodištěm=staircase .
      also:
        - S V P
        - na konci sadu stál strohý dům s dřevěným vratkým schodištěm.
      not: stál > stála / stálo @verb-agrees-gender / stal @word-for-this-sense(stál,stal)
    setting-a-scene.3:
      say: P venku=outside-adv | V@verb-before-new-subject dul=blow:dout+PAST@literary-form(dul) | S@new-subject-last vichr=gale , | L2 zatímco=while | P2 uvnitř=inside-adv | V2b se=REFLEXIVE | S2 pocestní=traveler:pocestný+PLURAL | V2 choulili=huddle+PAST | P2b kolem=around blikající=flicker+PARTICIPLE svíčky=candle .
      also: (P V S / S V P) , L2 ((P2 V2b) (S2 V2) / (V2b S2) (P2 V2)) P2b / L2 P V S , (P2 V2b (S2 V2) / S2 V2b (P2 V2)) P2b
    setting-a-scene.4:
      say: P vysoko=high-adv>high nad=over spícím=sleep+PARTICIPLE městem=town | V@verb-before-new-subject seděla=perch+PAST@imperfective-for-ongoing | Pb na=on zdobeném=ornate železném=iron:železný balkoně=balcony | S@new-subject-last osamělá=solitary sova=owl .
      also: P (V S Pb / Pb V S / S V Pb) / S V (P Pb) / Pb P V S
    setting-a-scene.5:
      say: S příliv=tide | V ustupoval=ebb+PAST@imperfective-for-ongoing | L2 a=and | S2 prázdný=empty přístav=harbor | V2 voněl=smell+PAST | M2 solí=salt+INSTRUMENTAL .
      clauses: 2=main
      also: S2 V2 M2 L2 S V
      not: solí > sůl / soli / od soli @verb-takes-case(vonět,INSTRUMENTAL)
    foreshadowing.1:
      say: V netušila=not+suspect+PAST+she>not+know+she@foreshadow-with(netušila) , | L2 že=that-clause | S2 tato=this maličkost=trifle | V2 změní=change+FUTURE | O2 běh=course-direction jejího=her života=life+GENITIVE .
      clauses: 2=O
      also: L2 S2 V2 O2 , V / V , L2 O2 V2 S2
      not: změní > bude změnit / bude změní @future-with(změní) / změnit @verb-agrees
    foreshadowing.2:
      say: T po=after>later letech=year+PLURAL | Vb si=REFLEXIVE | V@verb-after-clitics měl=have+PAST+he>FUTURE+he@foreshadow-with(měl) | Vc vzpomenout=remember:vzpomenout_si | O na=on její=her nevyzpytatelný=inscrutable úsměv=smile-noun | L2 a=and | T2 konečně=finally | V2 pochopit=understand:pochopit | O2 jeho=its význam=meaning .
      clauses: 2=main
      also: (T Vb V (Vc O) / V Vb T Vc O) L2 (T2 V2) O2
      not: vzpomenout > vzpomněl / vzpomene / vzpomíná @verb-form-after(měl,INFINITIVE)
    foreshadowing.3:
      say: S nikdo=nobody z=of nás=we | T tehdy=at-that-time | V netušil=not+suspect+PAST@foreshadow-with(netušil) , | L2 že=that-clause | S2 [ ten=that ] mírný=gentle déšť=rain | V2 ohlašuje=herald | O2 povodeň=flood století=century+GENITIVE .
      clauses: 2=O
      also: (T (S V) / S V T) , L2 S2 V2 O2
      not: netušil > tušil @negative-concord(nikdo) / netušili / netušíme @verb-agrees
    foreshadowing.4:
      say: V@verb-before-object mělo=have+PAST>FUTURE@foreshadow-with(mělo) | S@clitic-second to=it | Vc být=be | C jejich=their poslední=last společné=together:společný léto=summer | T před=before roztržkou=rift mezi=between [ jejich=their ] rodinami=family+PLURAL .
      also: S V Vc C T / T S V Vc C
    foreshadowing.5:
      say: S čas=time | R mi=i+DATIVE | V měl=have+PAST>FUTURE@foreshadow-with(měl) | T nakonec=eventually | Vc dát_za_pravdu=vindicate , | L2 ale=but | T2 toho=that večera=evening | V2b se=REFLEXIVE | S2 mé=my varování=warning | V2 setkalo=meet:setkat_se+PAST>receive | O2 s=with posměchem=derision .
      clauses: 2=main
      also: (S R (V T) / T R (V S)) Vc , L2 (T2 V2b (S2 V2) / S2 V2b (T2 V2)) O2
    story.1:
      say: P nad=over řekou=river | V@verb-before-new-subject ležela=lie+PAST | S@new-subject-last mlha=fog | L2 a=and | S2 jakási=some:jakýsi opuštěná=forlorn postava=figure-person | V2 seděla=sit+PAST | L3 a=and | V3 čekala=wait+PAST | O3 na=for:na poslední=last autobus=bus .
      clauses: 2=main 3=main
    story.2:
      say: V@verb-before-object byl=be+PAST | S@clitic-second to=it | C Leo=leo | L2 a=and | V2 trápil=brood+PAST | V2b se=REFLEXIVE | O2 nad=over>about románem=novel , | O3 který=RELATIVE | T3 už=already | V3@verb-before-new-subject odmítlo=reject+PAST | S3@new-subject-last devět=nine nakladatelů=publisher+GENITIVE .
      clauses: 2=main 3=in-O2
    story.3:
      say: V nechal=leave-behind+PAST+he | O rukopis=manuscript | P na=on lavičce=bench , | V2 netuše=not+suspect+CONVERB>not+know@literary-form(netuše) , | L3 že=that-clause | V3b se=REFLEXIVE | T3 do=within týdne=week | V3 vrátí=return+FUTURE+it .
      clauses: 3=O2
    story.4:
      say: V našel=find+PAST | O ho=it:on | S@new-subject-last řidič=driver autobusu=bus+GENITIVE , | T2 přes_noc=overnight | O2 ho=it:on | V2@focus-last přečetl=read:přečíst+PAST | L3 a=and | V3 předal=hand-verb+PAST | O3 ho=it:on | R3 své=his:svůj dceři=daughter , redaktorce=editor:redaktorka .
      clauses: 2=main 3=main
    story.5:
      say: S rukopis=manuscript>it | Vb se=REFLEXIVE | V vrátil=return+PAST | M se=with smlouvou=contract a=and se=with vzkazem=note od=from:od řidiče=driver , | S2 který=RELATIVE | V2 požadoval=demand+PAST | O2 pokračování=sequel .
      clauses: 2=in-M
  questions:
    - Kde nechal Leo svůj rukopis? | Na lavičce. | V autobuse. | V knihovně.
    - Kdo byla ta redaktorka? | Řidičova dcera. | Řidičova žena. | Miina kamarádka.

layers:
  title: Vrstvy
  patterns:
    nested-clauses:
      name: Jedna myšlenka uvnitř druhé
      shape: V , že S , který V O , V O
      notes: nested-clauses relative-after-noun clitic-second
    the-aside:
      name: Vsuvka
      shape:
        - S , jak V , V C
        - S , nutno říci , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V tuším=suspect+i , | L2 že=that-clause | V2b si=REFLEXIVE | S2 muž=man , | S3 který=RELATIVE@nested-clauses | R3 nám=we+DATIVE | V3 prodal=sell+PAST | O3 tyhle=this:tenhle starožitné=antique hodiny=clock , | O2@topic-before-comment celý=whole příběh=story o=about>of jejich=their>its původu=origin | V2@focus-last vymyslel=fabricate+PAST .
      clauses: 2=O 3=in-S2
      also: V , L2 (V2b S2 , S3 R3 (V3 O3) , (O2 V2) / S2 , S3 R3 (V3 O3) , V2b (O2 V2) / (V2b O2) V2 S2 , S3 R3 (V3 O3))
      not: který > kdo @word-for-this-sense(který,kdo) / kterého / které @relative-word-form
    nested-clauses.2:
      say: S kurátorka=curator:kurátorka | V přiznala=admit+PAST , | L2 že=that-clause | S2 váza=vase , | O3 kterou=RELATIVE@nested-clauses | S3 muzeum=museum | V3 koupilo=buy+PAST , | V2 je=be | C2 kopie=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V , L2 (S2 , O3 V3 S3 , V2 C2 / V2 S2 , O3 (S3 V3) , C2)
      not: kterou > která / které / který @relative-word-form
    nested-clauses.3:
      say: V nevíš=not+know+you>know+you , | L2 jestli=whether | V2 jsou=be | S2 [ ti=that ] řidiči=driver+PLURAL , | S3 jejichž=whose-link@nested-clauses kamiony=truck+PLURAL | V3b se=REFLEXIVE | T3 včera=yesterday | V3 srazily=collide+PAST , | T2@frequency-after-verb pořád=still | P2 v=in nemocnici=hospital ?
      clauses: 2=O 3=in-S2
      also: V , L2 (V2 S2 , S3 V3b V3 T3 , T2 P2 / S2 , S3 V3b (T3 V3) , (V2 T2) P2 / V2 (T2 P2) S2 , S3 V3b (T3 V3))
    nested-clauses.4:
      say: V jsem=be+i | C rád=glad , | L2 že=that-clause | V2b si=REFLEXIVE | O2@topic-before-comment kapitolu=chapter , | O3 kterou=RELATIVE@nested-clauses | S3 [ moje=my ] redaktorka=editor:redaktorka | V3 považovala=consider-regard+PAST | C3 za=as:za zbytečnou=superfluous , | S2 čtenáři=reader+PLURAL | V2 oblíbili=like:oblíbit_si+PAST>become+favorite | M2 nejvíc=most .
      clauses: 3=in-O2
      also: V C , L2 (V2b O2 , O3 (S3 V3) C3 , (S2 V2 M2) / O2 , O3 (S3 V3) C3 , V2b (S2 V2 M2) / (V2b S2) (M2 V2) O2 , O3 (S3 V3) C3)
    nested-clauses.5:
      say: S lékaři=doctor+PLURAL | V varují=warn , | L2 že=that-clause | S2 lidé=people , | S3 kteří=RELATIVE@nested-clauses | V3 spí=sleep | M3 příliš=too málo=little-amount , | V2 jsou=be | C2 náchylnější=prone+COMPARATIVE | M2 k=to:k infekcím=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also:
        - S V , L2 (S2 , S3 (V3 M3) , V2 (C2 M2) / (M2 V2 C2 / C2 M2 V2) S2 , S3 (V3 M3))
        - S V , L2 V2 S2 , S3 (V3 M3) , (C2 M2)
      not: kteří > které / který / kterých @relative-word-form
    the-aside.1:
      say: S rozhodnutí=decision | V bylo=be+PAST , | X@aside-after-phrase nutno=necessary>must@fixed-expression(nutno_říci) říci=say , | Vc učiněno=make:učinit+PASSIVE | M@manner-after-verb příliš=too rychle=quickly a=and bez=without [ jakékoli=any ] konzultace=consultation .
      also: S , X , V Vc M / X , S V Vc M / S V Vc , X , M / S V Vc M , X
      not: nutno říci > nutno řekl / nutný říci / nutno říká @fixed-expression(nutno_říci)
    the-aside.2:
      say: S [ můj=my ] starší_bratr=older-brother , | S2 který=RELATIVE | X2@aside-after-phrase mimochodem=incidentally@extra-information | V2 nesnáší=abhor | O2 dlouhé=long projevy=speech+PLURAL , | V mluvil=speak+PAST | T téměř=almost dvě=two hodiny=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 (X2 O2) V2 , V T / T V S , S2 X2 (V2 O2)
        - S , S2 V2 X2 O2 , V T
      not: který > kdo @word-for-this-sense(který,kdo) / kterého / které @relative-word-form
    the-aside.3:
      say: S [ ta=that ] horská=mountain:horský silnice=road | V je=be , | L2 jak=as:jak@extra-information | V2b si=REFLEXIVE | X2 asi=probably | V2 pamatujete=remember+you , | T v=in zimě=winter | C pověstně=notoriously zrádná=treacherous .
      also: S , L2 V2b X2 V2 , V (T C) / L2 V2b X2 V2 , (S V (T C) / T V S C) / S V T , L2 V2b X2 V2 , C / S V (T C) , L2 V2b X2 V2 / S V , L2 V2b X2 V2 , C T
    the-aside.4:
      say: S její=her podobnost=resemblance s=with>to matkou=mother | V je=be , | L2@linker-first a=and@extra-information | X2 [ to=that:to+EMPHASIS ] | V2 nepřeháním=not+exaggerate+i , | C přímo=really:přímo neuvěřitelná=uncanny .
      clauses: 2=main
      also: S , L2 X2 V2 , V C / S V C , L2 X2 V2
    the-aside.5:
      say: S naše=our metoda=method , | L2 pokud=if:pokud@extra-information | O2 ji=she>it | V2@verb-after-clitics lze=can:lze+one-general | V2c nazvat=call-name | C2 metodou=method+INSTRUMENTAL , | V byla=be+PAST | T zpočátku=at-first | C poměrně=rather nahodilá=haphazard .
      also: S , L2 O2 (V2 (V2c C2) / C2 (V2 V2c)) , (V T) C / S V , L2 O2 V2 V2c C2 , T C / T V S , L2 O2 V2 V2c C2 , C / S V T C , L2 O2 V2 V2c C2
      not: nazvat > nazve / nazval / nazývá @verb-form-after(lze,INFINITIVE)
    story.1:
      say: S Leo=leo | Vb se=REFLEXIVE | V bál=fear-verb+PAST , | L2 že=that-clause | R2 mu=he+DATIVE | S2 přátelé=friend+PLURAL , | S3 kteří=RELATIVE | V3 inspirovali=inspire+PAST | O3 jeho=his postavy=character-story+PLURAL , | V2 budou=FUTURE | O2 své=their:svůj portréty=portrait+PLURAL | V2c mít_za_zlé=resent .
      clauses: 2=O 3=in-S2
    story.2:
      say: S román=novel , | X@aside-after-phrase nutno=necessary>must přiznat=admit , | M podrobně=in-detail | V popisoval=describe+PAST | O všechny=all jejich=their zvláštnosti=idiosyncrasy+PLURAL .
    story.3:
      say: X@comment-first k=to:k jeho=his zděšení=consternation | O ho=he | S paní_Nováková=ms-novak , předloha=model-original jeho=his povýšené=haughty královny=queen , | V požádala=ask-request+PAST | Ob o=for:o schůzku=appointment:schůzka>see .
    story.4:
      say: V myslím=think+i , | L2 že=that-clause | S2 královna=queen , | O3 kterou=RELATIVE | S3 všichni=everyone | V3 označují=call-name:označovat | C3 za=as:za nesnesitelnou=difficult:nesnesitelný , | V2 je=be | C2 vaše=your:váš jediná=sole rozumná=sensible postava=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T potom=then | R mu=he+DATIVE | M bez=without slova=word výčitky=reproach | V předala=hand-verb+PAST+she | O seznam=list čtyřiceti=forty pravopisných=spelling:pravopisný chyb=mistake+GENITIVE .
  questions:
    - Co si paní Nováková myslela o královně? | Že je rozumná. | Že je krutá. | Že je nudná.
    - Co Leovi předala? | Seznam chyb. | Dopis od svého právníka. | Knihu k podpisu.

near-misses:
  title: O vlásek
  patterns:
    deciding-factor:
      name: Co o všem rozhodlo
      shape:
        - nebýt … , S by V+l
        - bez M bychom V+li O
        - kdyby nebylo … , S by V+l
      notes: were-it-not-with(nebýt) verb-takes-case(nebýt,GENITIVE) unreal-result-with(by)
      forms:
        - vaše rada → nebýt vaší rady
        - jeho pes → nebýt jeho psa
    on-the-verge:
      name: Když už chybí jen málo
      shape:
        - S je na pokraji …
        - už jsem se chystal V+t O , když V+l
      notes: on-the-verge-with(na_pokraji) preposition-takes-case(na_pokraji,GENITIVE) on-the-verge-with(chystat_se)
      forms:
        - krach → na pokraji krachu
        - mít na dosah
        - mít slzy na krajíčku
  sentences:
    deciding-factor.1:
      say: M nebýt=not+be@were-it-not-with(nebýt) každoroční=annual dotace=subsidy+GENITIVE , | S divadlo=theater | Vb by=CONDITIONAL | T [ už=already ] dávno=long-ago | V zavřelo=close .
      also: M , (T Vb (S V) / S Vb V T / V Vb S T) / S Vb (T V) , M / S Vb M T V / M Vb S T V
      not: nebýt > nebyl / není / ne být @were-it-not-with(nebýt)
    deciding-factor.2:
      say: M nebýt=not+be@were-it-not-with(nebýt) vaší=your:váš moudré=wise rady=counsel+GENITIVE , | V podepsala=sign | Vb bych=CONDITIONAL+i | O tu=that smlouvu=contract .
      also: M , O Vb V / (V Vb O / O Vb V) , M / M Vb (O V)
      not: vaší moudré rady > vaše moudrá rada / vaši moudrou radu / pro vaši moudrou radu @verb-takes-case(nebýt,GENITIVE)
    deciding-factor.3:
      say: M nebýt=not+be@were-it-not-with(nebýt) každodenní=daily dřiny=drudgery+GENITIVE s=with>of mytím=wash:mýt+VERBAL_NOUN nádobí=dishes , | V byla=be | Vb by=CONDITIONAL | S moje=my práce=job | C dokonalá=perfect .
      also: M , S Vb V C / S Vb V C , M / M Vb (S V) C
      not: dřiny > dřina / dřinu / dřinou @verb-takes-case(nebýt,GENITIVE)
    deciding-factor.4:
      say: M bez=without@were-it-not-with(bez) pozoruhodné=remarkable mrštnosti=agility naší=our brankářky=goalkeeper:brankářka+GENITIVE | Vb bychom=CONDITIONAL+we | O@topic-before-comment finále=final-match | V@focus-last prohrály=lose-game+FEMININE .
      also: M Vb V O / O Vb (M V) / V Vb O M
    deciding-factor.5:
      say: L2 kdyby=if:kdyby@were-it-not-with(kdyby_nebylo) | V2 nebylo=not+be | S2 jeho=his plachosti=timidity+GENITIVE@negation-case(GENITIVE) , | S všichni=everyone | Vb by=CONDITIONAL | V věděli=know | O o=about jeho=his hudebním=music:hudební nadání=aptitude .
      also: L2 V2 S2 , (S Vb O V / V Vb (S O) / O Vb (V S)) / (S Vb (V O) / O Vb (V S)) , L2 V2 S2
    on-the-verge.1:
      say: S firma=company | V byla=be+PAST | C na=on pokraji=verge@on-the-verge-with(na_pokraji) krachu=collapse-noun+GENITIVE , | L2 když=when-link | O2@topic-first její=its:její dluhy=debt+PLURAL | V2 zaplatila=pay+PAST | S2@new-subject-last [ jedna=one ] mecenáška=philanthropist:mecenáška .
      also: S V C , L2 S2 (V2 O2) / L2 (O2 V2 S2 / S2 (V2 O2)) , (S V) C
      not: krachu > krach / krachem / krachy @preposition-takes-case(na_pokraji,GENITIVE)
    on-the-verge.2:
      say: S tyto=this řeky=river+PLURAL | Vb se=REFLEXIVE | T kdysi=formerly | V hemžily=teem+PAST | O rybami=fish+with , | S2 které=RELATIVE | V2 jsou=be | T2 dnes=today>now | C2 na=on pokraji=verge@on-the-verge-with(na_pokraji) vyhynutí=extinction .
      clauses: 2=in-O
      also: (S Vb T / T Vb S) V O , S2 (V2 T2) C2
      not: na pokraji > v pokraji / na pokraj / na pokrajem @fixed-expression(na_pokraji)
    on-the-verge.3:
      say: T už=already | Vb jsem=AUXILIARY+i se=REFLEXIVE | V@verb-after-clitics chystala=prepare:chystat_se+PAST>verge@on-the-verge-with(chystat_se) | Vc pokárat=rebuke | O [ svého=my:svůj ] asistenta=assistant , | L2 když=when-link | V2b jsem=AUXILIARY+i si=REFLEXIVE | V2@verb-after-clitics všimla=notice+PAST | O2 [ své=my:svůj ] vlastní=own chyby=mistake+GENITIVE .
      also: (T Vb V / V Vb T) (Vc O) , L2 V2b V2 O2 / L2 V2b V2 O2 , T Vb V (Vc O)
      not: pokárat > pokárala / pokárám / pokárání @verb-form-after(chystat_se,INFINITIVE)
    on-the-verge.4:
      say: T po=after letech=year+PLURAL dohadů=conjecture+GENITIVE | V mají=have>be | S vědci=scientist+PLURAL | O rozluštění=unravel+VERBAL_NOUN záhady=mystery+GENITIVE | C na_dosah=verge:na_dosah@on-the-verge-with(na_dosah) .
      also: (T (V S) / S (V T)) (O C)
    on-the-verge.5:
      say: V byla=be+PAST+she | M tou=that zprávou=news+by | C tak=so-degree rozradostněná=elated , | L2 že=that-clause | V2 měla=have+PAST+she>be+she | O2 slzy=tear+PLURAL | C2 na_krajíčku=verge:na_krajíčku@on-the-verge-with(na_krajíčku) .
      also: (V (M C) / M V C) , L2 V2 (O2 C2)
    story.1:
      say: S Tom=tom | T už=already skoro=almost:skoro>verge | V usínal=fall-asleep:usínat+PAST , | L2 když=when-link | S2 jeho=his pes=dog | V2 začal=begin+PAST | M2@word-before-word(hystericky,štěkat) hystericky=hysterically | V2c štěkat=bark .
    story.2:
      say: L2 protože=because | O2@topic-first zvíře=animal | V2 nedokázal=not+can:dokázat+PAST>unable | V2c uklidnit=calm-verb , | V následoval=follow+PAST+he | O ho=it:ono | M@manner-after-verb neochotně=reluctantly | P do=to restaurace=restaurant .
    story.3:
      say: P v=in kuchyni=kitchen | Vb se=REFLEXIVE | S ožehnutá=singe+PARTICIPLE utěrka=towel:utěrka na=on horkém=hot sporáku=stove | V mohla=can+PAST>about-to | T každou=every chvíli=moment:chvíle>about-to | Vc vznítit=catch-fire:vznítit_se .
    story.4:
      say: M nebýt=not+be jeho=his hrdinného=heroic psa=dog+GENITIVE , | V přišel=lose:přijít_o | Vb by=CONDITIONAL | S Tom=tom | O o=lose:přijít_o+PART všechno=everything .
    story.5:
      say: S hrdina=hero-brave | L@particle-second(však) však=however | O@topic-before-comment sporák=stove | V ignoroval=ignore+PAST | L2 a=and | M2 toužebně=wistfully | V2 hleděl=gaze+PAST | O2 na=on>at ledničku=refrigerator .
      clauses: 2=main
  questions:
    - Co se mohlo každou chvíli vznítit? | Utěrka. | Závěs. | Jídelní lístek.
    - Co psa doopravdy zajímalo? | Lednička. | Kouř. | Kočka venku.

economy:
  title: Úspornost
  patterns:
    leaving-out-repeats:
      name: Vynecháváme, co se opakuje
      shape:
        - S V O , S O
        - S V O a já O
      notes: repeat-left-out parallel-halves stand-in-word(to)
    former-and-latter:
      name: Odkazujeme zpět podle pořadí
      shape:
        - ten první V C , ten druhý C
        - S a S V O , respektive O
      notes: former-latter-with(ten_první,ten_druhý) respectively-with(respektive)
      forms:
        - ten první, ta první, to první
        - ten druhý, ta druhá, to druhé
  sentences:
    leaving-out-repeats.1:
      say: S někteří=some:některý [ lidé=people ] | V nacházejí=find:nacházet | O štěstí=happiness | P ve=in spontánnosti=spontaneity , | S2 jiní=other+PLURAL@repeat-left-out | P2 v=in pečlivě=carefully:pečlivě naplánované=plan-verb:naplánovat+PARTICIPLE rutině=routine .
      clauses: 2=main
      also: (S O V / O V S) P , S2 P2
      not: jiní > jiných / jiným / jinými @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: S moje=my mladší_sestra=younger-sister | V má=have | O vlohy=knack | M pro=for vědu=science | L2 a=and | S2 já=i@repeat-left-out | M2@repeat-left-out pro=for vaření=cooking .
      clauses: 2=main
      not: já > mě / mně / mnou @subject-case(NOMINATIVE)
    leaving-out-repeats.3:
      say: S první=first kritik=critic | V označil=call-name:označit+PAST | O román=novel | C za=as:za lyrický=lyrical , | S2 druhý=second@repeat-left-out | C2 za=as:za sentimentální=sentimental | L3 a=and | S3 třetí=third | C3 za=as:za únavný=tedious .
      clauses: 2=main 3=main
      also: (S O V / O V S) C , S2 C2 L3 S3 C3
      not: druhý > druhého / druhému / druhým @subject-case(NOMINATIVE)
    leaving-out-repeats.4:
      say: M@topic-first na=for:na prezentaci=presentation | Vb jsme=AUXILIARY+we | V@verb-after-clitics vyhradily=allot+PAST+FEMININE | O dvě=two hodiny=hour+PLURAL | L2 a=and | M2@topic-first na=for:na otázky=question+PLURAL | O2@focus-last jen=only@repeat-left-out deset=ten minut=minute+GENITIVE .
      clauses: 2=main
      also: (M Vb V O / V Vb (O M) / O Vb V M) L2 (M2 O2)
    leaving-out-repeats.5:
      say: V mohla=can+PAST+she | Vc předstírat=feign | O nemoc=illness , | L2 aby=so-that | V2b se=REFLEXIVE | V2@verb-after-clitics vyhnula=avoid:vyhnout_se | O2 poradě=meeting+DATIVE , | L3 ale=but | V3 nechtěla=not+want+PAST+she>not+choose+she@repeat-left-out .
      clauses: 3=main
      also: V (Vc O) , L2 V2b (V2 O2) , L3 V3 / L2 V2b (V2 O2) , V Vc O , L3 V3
    former-and-latter.1:
      say: V mám=have+i | O kočku=cat a=and psa=dog , | S2 [ ta=that ] první=former-first@former-latter-with(ta_první,ten_druhý) | V2 je=be | C2 líná=lazy | L3 [ a=and ] | S3 [ ten=that ] druhý=latter | C3 čilý=energetic .
      clauses: 2=main 3=main
      not: druhý > druhá / druhé / druhého @word-agrees-with(druhý,pes)
    former-and-latter.2:
      say: S hlavní=main budova=building a=and přístavba=annex | V mají=have | O dvacet=twenty , respektive=respectively@respectively-with(respektive) dvanáct=twelve pokojů=room+GENITIVE .
      also: hlavní budova a přístavba mají dvacet pokojů, respektive dvanáct.
      not: pokojů > pokoje / pokoj / pokoji @number-takes-form(dvanáct,GENITIVE)
    former-and-latter.3:
      say: L2 pokud=if:pokud | V2b [ si=REFLEXIVE ] | V2 musím=must+i | V2c vybrat=choose | O2 mezi=between lichotkami=flattery a=and upřímnou=candid kritikou=criticism , | V dávám_přednost=prefer+i | O tomu=that druhému=latter+DATIVE@former-latter-with(to_první,to_druhé) .
      also: V O , L2 V2b V2 V2c O2 / L2 V2b O2 V2 V2c , V O
      not: tomu druhému > to druhé / toho druhého / tím druhým @verb-takes-case(dávat_přednost,DATIVE)
    former-and-latter.4:
      say: S jejich=their syn=son a=and dcera=daughter | V studují=study | O zoologii=zoology , respektive=respectively@respectively-with(respektive) antropologii=anthropology .
      also: jejich dcera a syn studují antropologii, respektive zoologii.
    former-and-latter.5:
      say: V zvažovali=consider+PAST | Vb jsme=AUXILIARY+we | O dřevo=wood i=and:i>both+and ocel=steel , | L2 ale=but | S2 jen=only ta=that druhá=latter@former-latter-with(to_první,ta_druhá) | V2 byla=be+PAST | C2 dostatečně=sufficiently odolná=durable .
      clauses: 2=main
      also: V Vb O , L2 C2 V2 S2
    story.1:
      say: S Tom=tom a=and Omar=omar | Vb se=REFLEXIVE | V přihlásili=register:přihlásit_se+PAST>take-part | P do=into soutěže=contest ve=in vaření=cooking polévky=soup , | S2 první=former-first | M2@manner-after-subject sebejistě=confidently | L3 a=and | S3 druhý=latter | M3@manner-after-subject omylem=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V přinesl=bring+PAST | O úctyhodnou=formidable sbírku=collection vzácného=rare koření=spice | L2 a=and | S2 Omar=omar | O2 jedinou=sole cibuli=onion .
      clauses: 2=main
      notes: repeat-left-out
    story.3:
      say: X@comment-first k=to:k úžasu=amazement všech=everyone | Vb se=REFLEXIVE | S kuchař=cook-noun a=and učitel=teacher | V umístili=finish-rank+PAST | P na=on druhém=second , respektive=respectively prvním=first místě=place .
    story.4:
      say: S Omar=omar | M@manner-before-verb zděšeně=aghast:zděšeně | V zjistil=discover:zjistit+PAST , | L2 že=that-clause | R2@receiver-before-object porotcům=judge-contest+PLURAL+DATIVE | V2 odnesl=carry:odnést+PAST+he | O2 Tomův=tom+POSSESSIVE náhradní=spare hrnec=pot .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V přijal=accept+PAST>be | O porážku=lose-game:porážka od=from:od sebe=self:sebe samého=self | M velkomyslně=magnanimous:velkomyslně , | L2 a_tak=so:a_tak | V2b si=REFLEXIVE | V2@verb-after-clitics nechal=keep+PAST+he | O2 medaili=medal | L3 a=and | S3 Omar=omar | O3 květiny=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Proč Omar vyhrál? | Omylem podával Tomovu polévku. | Použil vzácné koření. | Porotci milovali cibuli.
    - Co si Omar nechal? | Květiny. | Medaili. | Hrnec.

the-last-word:
  title: Poslední slovo
  patterns:
    conceding-then-returning:
      name: Něco uznat a vrátit se ke svému
      shape:
        - S V sice C , ale V
        - je pravda , že S V , přesto S V C
      notes: concede-return-with(sice,ale) concede-return-with(je_pravda,přesto)
    all-the-more:
      name: Důvod, který věc ještě zesiluje
      shape:
        - S je o to C+ější , že V
        - V O o to víc , že V
      notes: all-the-more-with(o_to) fixed-pair(o_to,že) form-needed(COMPARATIVE)
  sentences:
    conceding-then-returning.1:
      say: S [ ta=that ] metoda=method | V je=be | X sice=admittedly@concede-return-with(sice,ale) | C zastaralá=outmoded , | L2 ale=but | T2 pořád=still | V2 funguje=work-function+it | M2 lépe=well+COMPARATIVE | M2b než=than kterákoli=any:kterýkoli jiná=other .
      clauses: 2=main
      also: (S (V X) / X V S) C , (L2 (T2 V2) / T2 L2 V2) M2 M2b
      not: ale > nebo / nýbrž / takže @fixed-pair(sice,ale)
    conceding-then-returning.2:
      say: V@verb-before-object je=be | C pravda=truth>true@concede-return-with(je_pravda,přesto) , | L2 že=that-clause | O2@topic-first mnoho=many úkolů=task+GENITIVE | V2 lze=can:lze+IMPERSONAL | V2c automatizovat=automate , | L3 přesto=nevertheless>but | S3 lidský=human úsudek=judgment | V3 zůstává=remain:zůstávat | C3 prvořadý=paramount .
      clauses: 2=S 3=main
      also: V C , L2 (O2 (V2 V2c) / V2 (O2 V2c)) , (L3 (S3 V3) / S3 (L3 V3)) C3
    conceding-then-returning.3:
      say: X možná=perhaps>may@concede-return-with(možná,ale) | V je=be+he | C samotář=recluse , | L2 ale=but | T2 nikdy=never | V2 neodmítl=not+refuse+PAST+he | V2c pomoct=help | O2 sousedovi=neighbor+DATIVE .
      clauses: 2=main
      also: ((X V) C / C X V) , L2 (T2 (V2 (V2c O2) / O2 V2 V2c) / O2 T2 V2 V2c / V2c O2 T2 V2)
      not: neodmítl > odmítl @negative-concord(nikdy) / neodmítla @verb-agrees-gender / ne odmítl @negative-in-verb
    conceding-then-returning.4:
      say: V uznávám=concede+i@concede-return-with(uznávám,ale) , | L2 že=that-clause | V2b jsi=AUXILIARY+you | V2@verb-after-clitics byl=be+PAST | C2 unavený=tired , | L3 ale=but | S3 to=that:to | V3 neomlouvá=not+excuse-verb | O3 tvé=your pohrdavé=disparaging poznámky=remark+PLURAL .
      clauses: 2=O 3=main
      also: V , L2 V2b V2 C2 , ((L3 S3) (V3 O3) / L3 O3 S3 V3)
    conceding-then-returning.5:
      say: X samozřejmě=of-course@concede-return-with(samozřejmě,ale) | Vb jsme=AUXILIARY+we | V@verb-after-clitics měli=have+PAST | O [ své=our:svůj ] pochybnosti=qualm+PLURAL , | L2 ale=but | C2@topic-first faktem=fact:fakt+INSTRUMENTAL | V2 zůstává=remain:zůstávat , | L3 že=that-clause | S3 plán=plan | V3 vyšel=succeed:vyjít+PAST .
      clauses: 2=main 3=S2
      also: (X Vb V O / V Vb X O / O Vb X V) , (L2 C2) V2 , L3 S3 V3
      not: faktem > faktu / fakty / faktům @complement-case(INSTRUMENTAL)
    all-the-more.1:
      say: S její=her úspěch=success | V je=be | C o_to=all-the-more@all-the-more-with(o_to) pozoruhodnější=remarkable+COMPARATIVE , | L2 že=that-clause>because | V2 neměla=not+have+PAST+she | O2 [ žádný=none>nobody ] vzor=model-original:vzor>emulate .
      also: C V S , L2 V2 O2 / S V C , L2 O2 V2
      not: pozoruhodnější > pozoruhodný / nejpozoruhodnější / pozoruhodně @form-needed(COMPARATIVE)
    all-the-more.2:
      say: S ticho=silence | V bylo=be+PAST | C o_to=all-the-more@all-the-more-with(o_to) znepokojivější=unnerving+COMPARATIVE , | L2 že=that-clause>because | S2 dům=house | V2 byl=be+PAST | C2 plný=full dětí=child+GENITIVE .
      also: (S V C / C V S) , L2 (V2 S2) C2
      not: znepokojivější > znepokojivé / nejznepokojivější / znepokojivě @form-needed(COMPARATIVE)
    all-the-more.3:
      say: V vážím=value-verb+i | Vb si=REFLEXIVE | O vaší=your:váš návštěvy=visit-noun+GENITIVE | M o_to=all-the-more@all-the-more-with(o_to_víc) víc=more , | L2 že=that-clause>because | V2 jste=be+you | C2 tak=so-degree zaneprázdněná=busy .
      also: (O Vb V M / M Vb (V O)) , L2 V2 C2
      not: víc > hodně / nejvíc / mnoho @form-needed(COMPARATIVE)
    all-the-more.4:
      say: S [ ta=that ] chyba=mistake | V je=be | C o_to=all-the-more@all-the-more-with(o_to) paradoxnější=ironic:paradoxní+COMPARATIVE , | L2 že=that-clause>because | V2b se=REFLEXIVE | V2@verb-after-clitics objevuje=appear:objevovat_se+it | P2 v=in knize=book o=about přesnosti=accuracy .
      also: C V S , L2 V2b V2 P2
    all-the-more.5:
      say: O@topic-first tuto=this knihovnu=library | V potřebujeme=need+we | M o_to=all-the-more@all-the-more-with(o_to_víc) víc=more , | L2 že=that-clause>because | P2 v=in okolí=vicinity | S2 žádná=none jiná=other | V2@focus-last není=not+be>not+exist .
      also: ((O V) M / M (O V)) , L2 (P2 S2 V2)
    story.1:
      say: T deset=ten let=year+GENITIVE po=after příjezdu=arrive:příjezd do=to>in města=town | V pozvala=invite+PAST | S Mia=mia | O všechny=all své=her:svůj přátele=friend+PLURAL | P na=to:na večeři=dinner .
    story.2:
      say: T často=often | Vb jsem=AUXILIARY+i | O vás=you-plural | X sice=admittedly | V nechávala=let:nechávat+PAST | Vc čekat=wait , | L2 ale=but | T2 dnes_večer=tonight | V2b jsem=AUXILIARY+i | V2@verb-after-clitics dorazila=arrive+PAST | C2 první=first .
      clauses: 2=main
    story.3:
      say: S vaše=your:váš přátelství=friendship | V je=be | C o_to=all-the-more cennější=precious+COMPARATIVE , | L2 že=that-clause>because | V2b jsem=AUXILIARY+i | P2 sem=here:sem | V2 přišla=come+PAST | C2 jako=as cizí_člověk=stranger .
    story.4:
      say: M podle=by:podle tiché=tacit dohody=agreement | S nikdo=nobody | V nezmínil=not+mention+PAST , | L2 že=that-clause | E2 jí=she+DATIVE>her | S2 Leo=leo | V2 nařídil=set-clock+PAST | O2 hodinky=watch-noun | M2 o=by:o hodinu=hour dopředu=ahead .
      clauses: 2=O
    story.5:
      say: X možná=perhaps>may | V nejste=not+be+you | T@frequency-after-verb vždycky=always | C dochvilná=punctual , | Xb milá=dear Mio=mia+VOCATIVE , | L2 ale=but | T2 vždycky=always | V2 stálo_za_to=worth:stát_za_to+PAST | O3@pronoun-before-verb na=for:na vás=you:vy | V3@focus-last počkat=wait:počkat>wait-noun .
      clauses: 2=main 3=S2
  questions:
    - Co Mia slavila? | Deset let ve městě. | Narozeniny. | Nový ateliér.
    - Proč dorazila první? | Leo jí přeřídil hodinky. | Jela taxíkem. | Ostatní zabloudili.
